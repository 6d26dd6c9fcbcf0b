skills:
  - Count recursive calls with and without memoization
  - Set up and use recurrences for coin change
  - Fill in and reason about a 0/1 knapsack table
  - Trace back through a table to recover a best solution
  - Find longest common subsequences
  - Work out edit distances
lessons:
  - id: remembering-subproblems
    title: Remembering Subproblems
    cards:
      - title: Solve each subproblem once
        text: |
          A recursion is wasteful when different branches ask the same question. **Memoization** stores each result, so a repeated call returns at once and makes no calls of its own. **Dynamic programming** often goes further and fills a table from the smallest case up.

          Let `f(n)` call `f(n - 1)` twice, stopping at 0. Its number of calls obeys $C(n) = 1 + 2C(n - 1)$, so `f(3)` makes 15 in all. With a memo, only the arguments 3, 2 and 1 make their two calls, once each. Counting the first call, that is 7.
      - title: Try every last coin
        text: |
          To pay an amount with the **fewest coins**, try each coin as the last one. What remains is a smaller amount, already solved. Take the best of these and add one.

          With coins of 1, 3 and 4, the amounts 0 to 5 need 0, 1, 2, 1, 1 and 2 coins. For 6, look back at 5, 3 and 2, which gives $1 + \min(2, 1, 2) = 2$.

          An amount that cannot be paid must get a value that never wins the minimum.
      - title: Counting needs cases that do not overlap
        text: |
          To **count** solutions, add the cases instead of taking their minimum. There is one way to pay 0, with no coins.

          Splitting by the last coin counts **ordered** sequences, so 1, 2 and 2, 1 are different. To count each collection once, bring in one kind of coin at a time. A collection either has none of the new kind, or it is a smaller collection plus one of that kind.

          With only 1s, the amounts 0 to 3 have 1 way each. Bringing in 2s makes that 1, 1, 2 and 2.
    problems:
      - id: recurrence-for-fewest-coins
        title: A recurrence for the fewest coins
        skill: 2
        prompt: |
          Coins are worth 4 and 7. A program finds the fewest coins that total **exactly** $n$ by using this recurrence for $n > 0$.
          $$F(n) = 1 + \min\bigl(F(n - 4), F(n - 7)\bigr)$$
          Which base cases make it correct for every amount that can be paid?
        choice:
          pick: '"exact"'
          options:
            - id: exact
              text: $F(0) = 0$, and $\infty$ below 0
              why: Paying nothing takes no coins, and overshooting is never allowed to win.
            - id: over
              text: $F(0) = 0$, and $0$ below 0
              why: That treats overshooting as success, so it would pay 12 with two 7s.
            - id: one
              text: $F(0) = 1$, and $\infty$ below 0
              why: There is one way to pay nothing, but it uses no coins. Every result would be 1 too high.
            - id: flag
              text: $F(0) = 0$, and $-1$ below 0
              why: That uses −1 to mean impossible, but the minimum would prefer it to every real count.
        run:
          python: |
            for name, zero, below in [("exact", 0, 1e9), ("over", 0, 0), ("one", 1, 1e9), ("flag", 0, -1)]:
                def F(n): return zero if n == 0 else below if n < 0 else 1 + min(F(n - 4), F(n - 7))
                if all(F(4 * a + 7 * b) == a + b for a in range(4) for b in range(3)): print(name)
        steps:
          - title: Say what the function's value means at zero
            text: |
              $F$ counts coins, and an amount of 0 needs none. So $F(0) = 0$, which makes one coin enough for 4 or 7.
          - title: Say what reaching a negative amount means
            text: |
              The last coin was too large, so that branch is not a payment at all. It must lose every minimum, even after 1s are added, as $\infty$ does.
          - title: Test an amount with a dead end
            text: |
              For 12, taking a 7 leaves 5, which cannot be paid. So $F(5) = \infty$, and the minimum rightly picks $1 + F(8) = 3$.
        takeaway: In a minimization, give impossible states an infinite cost so that they can never be chosen.
      - id: one-more-table-entry
        title: Extending a table of coin counts
        skill: 2
        variants:
          - {a: 5, b: 7, n: 10, T: [0, 1, 2, 3, 4, 1, 2, 1, 2, 3]}
          - {a: 4, b: 9, n: 12, T: [0, 1, 2, 3, 1, 2, 3, 4, 2, 1, 2, 3]}
          - {a: 4, b: 6, n: 9, T: [0, 1, 2, 3, 1, 2, 1, 2, 2]}
        let:
          O: '[T[n], T[n + 1 - a], T[n + 1 - b]]'
        prompt: |
          Coins are worth 1, @{a} and @{b}, with no limit on their supply. The fewest coins for the amounts 0 to @{n - 1} are, in order, @{T}.

          What is the next entry, for the amount @{n}?
        number:
          answer: 1 + min(O)
          slips:
            - value: 1 + O[3]
              why: That commits to the largest coin, but the @{n - b} that it leaves is expensive to pay.
            - value: min(O)
              why: That is the cost of the best remainder. The last coin itself must be counted too.
        run:
          python: |
            def best(n): return min(p + q + n - @{a} * p - @{b} * q for p in range(5) for q in range(5) if @{a} * p + @{b} * q <= n)
            assert [best(n) for n in range(@{n})] == @{T}
            print(best(@{n}))
        steps:
          - title: List what each possible last coin leaves
            text: |
              A payment of @{n} ends with 1, @{a} or @{b}, leaving @{n - 1}, @{n - a} or @{n - b} for the other coins.
          - title: Look up those smaller amounts
            text: |
              Counting from the amount 0, the table gives @{O[1]}, @{O[2]} and @{O[3]} coins for them.
          - title: Add the last coin to the cheapest
            text: |
              No coin leaves a cheaper remainder than the @{a} does.
              $$1 + \min(@{O[1]}, @{O[2]}, @{O[3]}) = @{1 + min(O)}$$
        takeaway: Dynamic programming tries every last choice, so it does not need a rule for guessing the best one.
      - id: order-of-memo-entries
        title: The order in which a memo fills
        skill: 1
        prompt: |
          Put the numbers in the order in which this code prints them.

          ```python
          memo = {0: 0, 1: 1}
          def f(n):
              if n not in memo:
                  a = f(n // 3)
                  memo[n] = a + f(n // 2)
                  print(n)
              return memo[n]

          f(18)
          ```
        order:
          - text: '`2`'
            why: The calls go from 18 to 6 to 2, which needs only base cases.
          - text: '`3`'
            why: It is the other call made by 6.
          - text: '`6`'
            why: Both of its calls have now returned.
          - text: '`4`'
            why: The call on 9 finds 3 already stored and goes on to this argument.
          - text: '`9`'
            why: It must wait for the result for 4.
          - text: '`18`'
            why: The original call needs the results for both 6 and 9.
        run:
          python: prompt
        steps:
          - title: Follow the earlier of the two calls all the way down
            text: |
              18 calls 6, which calls 2. A number is printed only once both its calls return, so 2 is printed, then 3, and then 6.
          - title: Use the memo in the other branch
            text: |
              18 now calls 9, whose call on 3 is answered from the memo. Its call on 4 is new, but that finds both 1 and 2 stored.
          - title: Unwind the calls that are still open
            text: |
              4, 9 and 18 finish in that order. Only six results were computed, where a full table would have every argument up to 18.
        takeaway: Memoization solves only the subproblems that are needed, each as soon as its own subproblems are done.
      - id: calls-saved-by-a-memo
        title: The calls that a memo saves
        skill: 1
        kind: chain
        variants:
          - {n: 8}
          - {n: 9}
          - {n: 10}
        let:
          C: '[1, 1, 1, 3, 5, 7, 11, 17, 25, 37, 55]'
          M: 1 + 2 * (n - 2)
        prompt: |
          A memo is added to this function. Each call returns a stored result if there is one, and otherwise runs the code below and stores its result.

          ```python
          def f(n):
              if n < 3:
                  return 1
              return f(n - 1) + f(n - 3)
          ```

          The memo starts empty. How many **fewer** calls does evaluating `f(@{n})` now take? A call answered from the memo still counts as a call.
        number:
          answer: C[n + 1] - M
          slips:
            - value: C[n + 1] - (n + 1)
              why: That allows just one call for each argument. Repeated calls are still made, although they return at once.
            - value: C[n + 1]
              why: That is the number of calls without the memo. The memoized version still makes @{M}.
        run:
          python: |
            def calls(keep):
                log, memo = [], {}
                def f(n):
                    log.append(n)
                    if not (keep and n in memo): memo[n] = 1 if n < 3 else f(n - 1) + f(n - 3)
                    return memo[n]
                f(@{n})
                return len(log)
            print(calls(False) - calls(True))
        steps:
          - title: Write a recurrence for the calls without the memo
            text: |
              A base case is 1 call. Any other call counts itself and both of its branches.
              $$C(n) = 1 + C(n - 1) + C(n - 3)$$
              For $n$ from 3 to @{n}, this gives @{C[4:n + 1]}.
          - title: Count the calls that do real work with the memo
            text: |
              Each of the @{n - 2} arguments from 3 to @{n} reaches the last line once and makes two calls. Add the original call.
              $$1 + 2 \times @{n - 2} = @{M}$$
          - title: Take the difference
            text: |
              The memo saves $@{C[n + 1]} - @{M} = @{C[n + 1] - M}$ calls, those that used to hang below repeated arguments.
        takeaway: With a memo, the calls number one plus those made by each distinct subproblem the first time that it is solved.
      - id: distinct-subproblems
        title: The size of a memo with two arguments
        skill: 1
        kind: chain
        variants:
          - {n: 10, k: 4}
          - {n: 12, k: 3}
          - {n: 15, k: 5}
        prompt: |
          The decorator `cache` memoizes this function. Starting with an empty cache, how many additions does `c(@{n}, @{k})` perform?

          ```python
          from functools import cache

          @cache
          def c(n, k):
              if k == 0 or k == n:
                  return 1
              left = c(n - 1, k - 1)
              return left + c(n - 1, k)
          ```
        number:
          answer: k * (n - k)
          slips:
            - value: combinations(n, k) - 1
              why: That is the count without the cache, when the result is built up from single 1s.
            - value: n * k
              why: That fills a whole table of `n` by `k`. Many of those pairs are never reached from this call.
            - value: (k + 1) * (n - k + 1) - 1
              why: That counts every stored result, but the base cases perform no addition.
        run:
          python: |
            memo, additions = {}, []
            def c(n, k):
                if k == 0 or k == n: return 1
                if (n, k) not in memo:
                    memo[n, k] = c(n - 1, k - 1) + c(n - 1, k)
                    additions.append(1)
                return memo[n, k]
            c(@{n}, @{k})
            print(len(additions))
        steps:
          - title: Describe a call by its distance from each base case
            text: |
              Those distances are $k$ and $n - k$, which start at @{k} and @{n - k}. One recursive call lowers only the first by 1, and the other lowers only the second.
          - title: Count the distinct calls that are not base cases
            text: |
              The distances fall independently, so every pair in which both are still positive is reached.
              $$@{k} \times @{n - k} = @{k * (n - k)}$$
          - title: Charge each of them once
            text: |
              Each performs one addition and is then answered from the cache. So there are @{k * (n - k)} additions, against @{commas(combinations(n, k) - 1)} without the cache.
        takeaway: The cost of a memoized recursion is the number of reachable states times the work for each.
      - id: loops-in-the-wrong-order
        title: Counting ways to pay
        skill: 2
        kind: chain
        variants:
          - {a: 2, b: 3, n: 10, T: [1, 0, 1, 1, 1, 2, 2, 3, 4, 5, 7], sets: 2}
          - {a: 1, b: 3, n: 7, T: [1, 1, 1, 2, 3, 4, 6, 9], sets: 3}
          - {a: 1, b: 4, n: 9, T: [1, 1, 1, 1, 2, 3, 4, 5, 7, 10], sets: 3}
        prompt: |
          This code is meant to count the different collections of coins that total @{n}. What does it actually print?

          ```python
          ways = [1] + [0] * @{n}
          for t in range(1, @{n + 1}):
              for c in [@{a}, @{b}]:
                  if c <= t:
                      ways[t] += ways[t - c]
          print(ways[@{n}])
          ```
        number:
          answer: T[n + 1]
          slips:
            - value: sets
              why: That is the intended count. With the amounts in the outer loop, each order of the same coins is counted separately.
        run:
          python: |
            prompt
            assert ways == @{T}
        steps:
          - title: Write the recurrence that the loops compute
            text: |
              Each amount is finished, with both coins, before the next begins. Taking negative amounts as 0,
              $$W(t) = W(t - @{a}) + W(t - @{b})$$
          - title: Fill the table upward
            text: |
              The amounts 0 to @{n - 1} get @{T[1:n]}. The last entry adds those for @{n - a} and @{n - b}.
              $$@{T[n + 1 - a]} + @{T[n + 1 - b]} = @{T[n + 1]}$$
          - title: Say what has been counted
            text: |
              Either coin may come last at every stage, so these are ordered sequences. Putting the coin loop outside would fix one order of the coins and give the @{sets} collections.
        takeaway: Looping over amounts on the outside counts sequences, while looping over coins on the outside counts collections.
  - id: knapsack-and-traceback
    title: Knapsack and Traceback
    cards:
      - title: Skip the item or take it
        text: |
          In the **0/1 knapsack** problem, each item is taken whole or not at all. Let $K(j, c)$ be the best value from the first $j$ items with a total weight of at most $c$.

          If item $j$ has weight $w$ and value $v$, take the larger of two options.

          - **Skip** it, for $K(j - 1, c)$.
          - **Take** it, if it fits, for $v + K(j - 1, c - w)$.

          Both read results from **before** item $j$ was offered, which is what stops it from being used twice. With no items, every value is 0.
      - title: Walk back to find the choices
        text: |
          Here P has weight 1 and value 4, and Q has weight 2 and value 5. Each column adds one item.

          | Capacity | P | P, Q |
          |---|---|---|
          | 1 | 4 | 4 |
          | 2 | 4 | 5 |
          | 3 | 4 | 9 |

          A **traceback** starts at the final entry and asks which option produced it. The 9 differs from the 4 beside it, so Q was taken. That leaves capacity 1 in the column before, where P was taken. Any table of best values can be unwound in this way.
    problems:
      - id: one-knapsack-cell
        title: Offering one more item
        skill: 3
        variants:
          - {R: [0, 0, 5, 6, 6, 11, 11, 14], w: 4, v: 10}
          - {R: [0, 2, 2, 7, 9, 9, 12, 14], w: 3, v: 8}
          - {R: [0, 0, 4, 4, 9, 10, 13, 14], w: 2, v: 5}
        prompt: |
          In a 0/1 knapsack problem, the best values from the items so far, for the capacities 0 to 7, are

          ```
          @{R}
          ```

          One more item is offered, with weight @{w} and value @{v}. What is now the best value for capacity 7?
        number:
          answer: v + R[8 - w]
          slips:
            - value: v + R[8]
              why: That adds the item to the best load for capacity 7 without making room for it.
            - value: R[8]
              why: That compares the old best with the new item alone. The other @{7 - w} units of capacity can still be filled.
        run:
          python: |
            print(max(best + take * @{v} for c, best in enumerate(@{R}) for take in (0, 1) if c + take * @{w} <= 7))
        steps:
          - title: Find the value if the item is skipped
            text: |
              All 7 units go to the earlier items, whose best is @{R[8]}.
          - title: Find the value if it is taken
            text: |
              It leaves $7 - @{w} = @{7 - w}$ units, in which the earlier items reach @{R[8 - w]}.
              $$@{v} + @{R[8 - w]} = @{v + R[8 - w]}$$
          - title: Keep the better option
            text: |
              Every load either includes the item or does not, so the best is $\max(@{R[8]}, @{v + R[8 - w]}) = @{v + R[8 - w]}$.
        takeaway: Taking an item earns its value plus the best earlier result for the capacity that it leaves.
      - id: items-from-a-table
        title: Reading the load from a knapsack table
        skill: 4
        prompt: |
          Items A, B, C and D weigh 2, 3, 1 and 2. Each row gives the best 0/1 knapsack values using the items up to that letter, for the capacities along the top.

          ```
             0  1  2   3   4   5
          A  0  0  5   5   5   5
          B  0  0  5   9   9  14
          C  0  3  5   9  12  14
          D  0  3  7  10  12  16
          ```

          Which items make up the best load for capacity 5?
        choice:
          right: B and D
          wrong:
            - text: A, B and D
              why: That stays in the last column. Each item taken uses up capacity, and these three weigh 7.
            - text: A, C and D
              why: That fills the bag with the lightest items, which are worth 15 and not 16.
            - text: A and B
              why: That is the best load before D is offered. The last row improves on it.
        run:
          python: |
            from itertools import combinations
            w, v = dict(A=2, B=3, C=1, D=2), dict(A=5, B=9, C=3, D=7)
            def value(s): return sum(map(v.get, s))
            def best(items, c): return max((s for k in range(5) for s in combinations(items, k) if sum(map(w.get, s)) <= c), key=value)
            assert [[value(best("ABCD"[:j], c)) for c in range(6)] for j in (1, 2, 3, 4)] == [[0, 0, 5, 5, 5, 5], [0, 0, 5, 9, 9, 14], [0, 3, 5, 9, 12, 14], [0, 3, 7, 10, 12, 16]]
            print(*best("ABCD", 5), sep=" and ")
        steps:
          - title: Compare the final entry with the one above it
            text: |
              Without D, the best is 14. The 16 therefore needs D, which leaves a capacity of $5 - 2 = 3$.
          - title: Move up to the remaining capacity
            text: |
              In column 3, the rows for C and B both hold 9. So C adds nothing and is skipped.
          - title: Continue until the capacity is used up
            text: |
              The 9 for B beats the 5 above it, so B is taken. That leaves a capacity of 0, and the load is B and D.
        takeaway: In a knapsack traceback, move left by an item's weight each time that you find it was taken.
      - id: cuts-from-best-values
        title: Recovering the cuts from the best prices
        skill: 4
        kind: chain
        prompt: |
          A bar can be cut, at no cost, into pieces 1 to 4 m long. Those lengths sell for \$2, \$7, \$11 and \$13. These are the best total prices for bars of 0 to 7 m.

          ```
          [0, 2, 7, 11, 14, 18, 22, 25]
          ```

          Which piece lengths achieve the best price for 7 m?
        choice:
          right: 2, 2 and 3
          wrong:
            - text: 1, 3 and 3
              why: That keeps taking the best price per meter, but the leftover meter brings the total to only \$24.
            - text: 3 and 4
              why: That reads the table's 14 as the price of one 4 m piece. It comes from cutting those 4 m again.
            - text: 1, 2, 2 and 2
              why: That repeats the first cut without checking again. With 3 m left, one whole piece beats 2 m and 1 m.
        run:
          python: |
            from itertools import combinations_with_replacement as pick
            def price(s): return sum([0, 2, 7, 11, 13][p] for p in s)
            def ways(n): return [s for k in range(8) for s in pick((1, 2, 3, 4), k) if sum(s) == n]
            assert [max(map(price, ways(n))) for n in range(8)] == [0, 2, 7, 11, 14, 18, 22, 25]
            for s in ways(7):
                if price(s) == 25: print("{}, {} and {}".format(*s))
        steps:
          - title: Find a piece that explains the last entry
            text: |
              Its price plus the table's entry for the rest must equal 25. A 1 m piece gives $2 + 22 = 24$, but a 2 m piece gives $7 + 18 = 25$.
          - title: Repeat for the length that remains
            text: |
              For 5 m, the target is 18. Another 2 m piece gives $7 + 11 = 18$, leaving 3 m.
          - title: Finish and check the total
            text: |
              For 3 m, only the uncut piece reaches 11. The pieces are 2, 2 and 3, worth $7 + 7 + 11 = 25$ dollars.
        takeaway: A table of best values is enough to recover the choices, by finding an option that reproduces each entry.
      - id: whole-knapsack-table
        title: The best load of four crates
        skill: 3
        kind: chain
        variants:
          - {a: 5, b: 11, c: 14, d: 19}
          - {a: 4, b: 10, c: 13, d: 18}
          - {a: 6, b: 13, c: 17, d: 23}
        prompt: |
          A hoist can lift 7 tons. There is one of each crate, and none can be split. What is the greatest value that it can lift at once?

          | Crate | Tons | Value |
          |---|---|---|
          | A | 2 | @{a} |
          | B | 3 | @{b} |
          | C | 4 | @{c} |
          | D | 5 | @{d} |
        number:
          answer: b + c
          slips:
            - value: a + d
              why: That starts with D for its value per ton, but only the poor crate A fits beside it.
        run:
          python: |
            from itertools import product
            print(max(@{a} * p + @{b} * q + @{c} * r + @{d} * s for p, q, r, s in product((0, 1), repeat=4) if 2 * p + 3 * q + 4 * r + 5 * s <= 7))
        steps:
          - title: Solve every capacity with the first two crates
            text: |
              Capacity 2 holds A, worth @{a}. Capacities 3 and 4 do better with B, worth @{b}. From 5 up, both fit, for @{a + b}.
          - title: Offer the third crate
            text: |
              At capacity 7, taking C leaves 3 tons, so it gives $@{c} + @{b} = @{b + c}$, which beats @{a + b}. At capacity 2 it does not fit, so that entry stays @{a}.
          - title: Offer the last crate
            text: |
              Taking D leaves 2 tons, for $@{d} + @{a} = @{a + d}$. Skipping it keeps @{b + c}, which is better.
        takeaway: When items cannot be split, the one with the best value per unit of weight may not be in the best load.
      - id: one-row-the-wrong-way
        title: A knapsack in a single row
        skill: 3
        kind: chain
        variants:
          - {W: 8, p: 3, u: 7, q: 2, v: 4}
          - {W: 11, p: 4, u: 9, q: 3, v: 6}
          - {W: 12, p: 5, u: 11, q: 2, v: 4}
        prompt: |
          This code is meant to solve a 0/1 knapsack with two items, given as (weight, value). What does it actually print?

          ```python
          best = [0] * @{W + 1}
          for w, v in [(@{p}, @{u}), (@{q}, @{v})]:
              for c in range(w, @{W + 1}):
                  t = v + best[c - w]
                  best[c] = max(best[c], t)
          print(best[@{W}])
          ```
        number:
          answer: 2 * u + v
          slips:
            - value: u + v
              why: That is the intended answer, with each item used once. The upward loop reads entries that already include the item.
            - value: 2 * u
              why: That is the entry after the first item's pass. The second item still fits in the space that is left.
        run:
          python: prompt
        steps:
          - title: Ask whether the entry being read is old or new
            text: |
              The capacities rise, so `best[c - w]` has already had its turn in this pass. It may include the current item, which can then be added again.
          - title: Run the pass for the first item
            text: |
              `best[@{p}]` becomes @{u}, and `best[@{2 * p}]` builds on that to reach @{2 * u}. A third copy does not fit in @{W}.
          - title: Run the pass for the second item
            text: |
              It earns less per unit of weight, so it cannot improve the full load at @{2 * p}. At capacity @{W}, it is added to that load.
              $$@{v} + @{2 * u} = @{2 * u + v}$$
              Looping downward would read only old entries and give @{u + v}.
        takeaway: In a one-row knapsack, loop over capacities downward to use each item once and upward to allow repeats.
  - id: comparing-strings
    title: Comparing Strings
    cards:
      - title: Longest common subsequence
        text: |
          A **subsequence** keeps some letters in their order, and may skip others. To find the **longest common subsequence** (LCS) of two strings, make a table with a cell for each pair of prefixes. An empty prefix gives 0.

          If the prefixes end in the **same** letter, add 1 to the cell diagonally up and left. Otherwise one of those letters is useless, so take the larger of the cells above and to the left.

          ```
             C  A  T
          A  0  1  1
          T  0  1  2
          ```

          So AT and CAT have an LCS of length 2.
      - title: Edit distance
        text: |
          The **edit distance** is the fewest insertions, deletions and substitutions of single letters that turn one string into another. Against an empty prefix, it is the other prefix's length.

          With the source down the side, each other cell is the least of three options.

          - **Delete:** the cell above, plus 1.
          - **Insert:** the cell to the left, plus 1.
          - **Pair the last letters:** the diagonal cell, plus 1 only if they differ.

          ```
             -  O  N
          -  0  1  2
          I  1  1  2
          N  2  2  1
          ```

          So IN is one edit from ON.
    problems:
      - id: next-edit-row
        title: The next row of an edit table
        skill: 6
        prompt: |
          This table gives the edit distances from prefixes of TEA to prefixes of EAT, where `-` is the empty prefix. Each insertion, deletion or substitution costs 1. What is the missing row?

          ```
             -  E  A  T
          -  0  1  2  3
          T  1  1  2  2
          E  2  1  2  3
          A  ?  ?  ?  ?
          ```
        choice:
          right: '`3 2 1 2`'
          wrong:
            - text: '`3 2 2 3`'
              why: That charges 1 for the diagonal move even where A meets A. Equal letters are paired for free.
            - text: '`3 2 1 3`'
              why: That leaves out the option from the left in the last cell. Inserting T costs just 1 more than reaching EA.
            - text: '`0 1 1 2`'
              why: That starts the row at 0, as in an LCS table. Turning TEA into the empty string takes 3 deletions.
        run:
          python: |
            def d(a, b): return min(d(a[1:], b) + 1, d(a, b[1:]) + 1, d(a[1:], b[1:]) + (a[0] != b[0])) if a and b else len(a + b)
            rows = [[d("TEA"[:r], "EAT"[:c]) for c in range(4)] for r in range(4)]
            assert rows[1:3] == [[1, 1, 2, 2], [2, 1, 2, 3]]
            print(*rows[3])
        steps:
          - title: Fill the cell for the empty target
            text: |
              All three letters of TEA must be deleted, so the row starts with 3.
          - title: Take the cheapest of three moves in each later cell
            text: |
              Each move adds 1, except for the diagonal move where A meets A.

              | Column | Above | Left | Diagonal |
              |---|---|---|---|
              | E | **2** | 4 | 3 |
              | A | 3 | 3 | **1** |
              | T | 4 | **2** | 3 |
          - title: Check the corner with real edits
            text: |
              The row is `3 2 1 2`. Deleting the T of TEA and inserting one at the end does give EAT in 2 edits.
        takeaway: Each edit-distance cell takes the cheapest of its three neighbors, and only a matching diagonal is free.
      - id: lcs-length
        title: The longest shared subsequence
        skill: 5
        variants:
          - {X: GATC, Y: AGTAC, head: 'A  G  T  A  C', R: ['G  0  1  1  1  1', 'A  1  1  1  2  2', 'T  1  1  2  2  2', 'C  1  1  2  2  3'], L: 3, one: GTC, block: 1, bag: 4}
          - {X: CTAG, Y: GACTG, head: 'G  A  C  T  G', R: ['C  0  0  1  1  1', 'T  0  0  1  2  2', 'A  0  1  1  2  2', 'G  1  1  1  2  3'], L: 3, one: CTG, block: 2, bag: 4}
          - {X: TGCA, Y: ACTTC, head: 'A  C  T  T  C', R: ['T  0  0  1  1  1', 'G  0  0  1  1  1', 'C  0  1  1  1  2', 'A  1  1  1  1  2'], L: 2, one: TC, block: 1, bag: 3}
        prompt: |
          What is the length of the longest common subsequence of `@{X}` and `@{Y}`?
        number:
          answer: L
          slips:
            - value: block
              why: That is the longest unbroken block that they share. A subsequence may skip letters.
            - value: bag
              why: That counts the shared letters, but they do not all come in the same order in both strings.
        run:
          python: |
            from itertools import combinations
            def subs(s): return {c for k in range(6) for c in combinations(s, k)}
            def best(a, b): return max(map(len, subs(a) & subs(b)))
            assert [[best("@{X}"[:r], "@{Y}"[:c]) for c in range(1, 6)] for r in range(1, 5)] == [list(map(int, row.split()[1:])) for row in @{R}]
            print(best("@{X}", "@{Y}"))
        steps:
          - title: Set up one cell for each pair of prefixes
            text: |
              Put `@{X}` down the side and `@{Y}` along the top. The empty prefixes, just outside the table, all count as 0.
          - title: Fill the rows from the top
            text: |
              Equal letters add 1 to the diagonal cell. Any other cell copies the larger of those above and to the left.

              ```
                 @{head}
              @{R[1]}
              @{R[2]}
              @{R[3]}
              @{R[4]}
              ```
          - title: Read the corner and find a witness
            text: |
              The last cell covers both whole strings and holds @{L}. The letters of `@{one}` do appear in that order in each.
        takeaway: A common subsequence may have gaps, but its letters must keep their order in both strings.
      - id: edit-distance-of-words
        title: The distance between two words
        skill: 6
        variants:
          - {X: SPAN, Y: PINS, head: 'P  I  N  S', R: ['S  1  1  2  3  3', 'P  2  1  2  3  4', 'A  3  2  2  3  4', 'N  4  3  3  2  3'], D: 3, how: 'Delete S, change A to I, and insert S at the end'}
          - {X: FLOW, Y: LOWS, head: 'L  O  W  S', R: ['F  1  1  2  3  4', 'L  2  1  2  3  4', 'O  3  2  1  2  3', 'W  4  3  2  1  2'], D: 2, how: 'Delete F and insert S at the end'}
          - {X: RATE, Y: TRAP, head: 'T  R  A  P', R: ['R  1  1  1  2  3', 'A  2  2  2  1  2', 'T  3  2  3  2  2', 'E  4  3  3  3  3'], D: 3, how: 'Insert T at the front, change the other T to P, and delete E'}
        prompt: |
          What is the least number of single-letter insertions, deletions and substitutions that turns `@{X}` into `@{Y}`?
        number:
          answer: D
          slips:
            - value: '4'
              why: That substitutes at every position. An insertion and a deletion can slide shared letters into line.
        run:
          python: |
            def d(a, b): return min(d(a[1:], b) + 1, d(a, b[1:]) + 1, d(a[1:], b[1:]) + (a[0] != b[0])) if a and b else len(a + b)
            assert [[d("@{X}"[:r], "@{Y}"[:c]) for c in range(5)] for r in range(1, 5)] == [list(map(int, row.split()[1:])) for row in @{R}]
            print(d("@{X}", "@{Y}"))
        steps:
          - title: Start from the empty prefixes
            text: |
              Building a prefix of `@{Y}` from nothing costs its length, and so does erasing a prefix of `@{X}`. Both borders run from 0 to 4.
          - title: Fill each cell from its three neighbors
            text: |
              Take the least of the cells above, to the left and diagonally back, each plus 1. The diagonal is free where the letters agree.

              ```
                 -  @{head}
              -  0  1  2  3  4
              @{R[1]}
              @{R[2]}
              @{R[3]}
              @{R[4]}
              ```
          - title: Turn the corner value into edits
            text: |
              The distance is @{D}. @{how}.
        takeaway: Strings of equal length can be closer than their mismatched positions suggest, because edits can shift letters.
      - id: lines-in-a-diff
        title: Working backward from a smallest diff
        skill: 5
        kind: chain
        variants:
          - {m: 40, n: 46, d: 14}
          - {m: 75, n: 60, d: 27}
          - {m: 52, n: 58, d: 22}
        prompt: |
          A file of @{m} lines is edited into one of @{n} lines. A diff tool may only delete or insert whole lines, and the fewest such operations that do the job is @{d}.

          How many lines are in the longest common subsequence of the two files?
        number:
          answer: (m + n - d) / 2
          slips:
            - value: m - d
              why: That treats all @{d} operations as deletions from the old file. Some of them are insertions.
            - value: m + n - d
              why: That counts each untouched line twice, once in each file.
            - value: n - d
              why: That treats all @{d} operations as insertions into the new file. Some of them are deletions.
        run:
          python: |
            for deleted in range(@{d} + 1):
                if @{m} - deleted + (@{d} - deleted) == @{n}: print(@{m} - deleted)
        steps:
          - title: Describe the lines that the diff leaves alone
            text: |
              They appear in both files in the same order, so they form a common subsequence. A smallest diff leaves as many as possible, say $L$.
          - title: Count the operations in terms of those lines
            text: |
              Every other old line is deleted, and every other new line is inserted.
              $$(@{m} - L) + (@{n} - L) = @{d}$$
          - title: Solve for the common length
            text: |
              Collecting terms gives $2L = @{m + n} - @{d}$, so $L = @{(m + n - d) / 2}$. The diff makes @{(m - n + d) / 2} deletions and @{(n - m + d) / 2} insertions.
        takeaway: With only insertions and deletions, the distance is the two lengths added together minus twice the LCS.
      - id: weighted-edits
        title: Edits with different prices
        skill: 6
        kind: chain
        variants:
          - {g: 2, s: 3}
          - {g: 5, s: 2}
          - {g: 2, s: 5}
        let:
          O: '[5 * s, 2 * g + s, 4 * g]'
        prompt: |
          Inserting or deleting a letter costs @{g}, and substituting one letter for another costs @{s}. What is the least total cost of turning `STONE` into `TUNED`?
        number:
          answer: min(O)
          slips:
            - value: 'min(O) == O[2] ? O[1] : O[2]'
              why: '@{min(O) == O[2] ? "That substitutes at all five positions. A deletion and an insertion line up T, N and E for less." : "That prices the plan with the fewest edits. At these prices, a plan with more edits is cheaper."}'
            - value: '3'
              why: That is the least number of edits, with no prices applied.
        run:
          python: |
            def d(a, b): return min(d(a[1:], b) + @{g}, d(a, b[1:]) + @{g}, d(a[1:], b[1:]) + @{s} * (a[0] != b[0])) if a and b else @{g} * len(a + b)
            print(d("STONE", "TUNED"))
        steps:
          - title: Group the plans by their number of deletions
            text: |
              The words are equally long, so each deletion needs an insertion. With neither, all five positions differ, which costs $5 \times @{s} = @{5 * s}$.
          - title: Allow one deletion and one insertion
            text: |
              Dropping S and adding D lines up T, N and E, the only shared letters. Just O and U still differ, so this costs $2 \times @{g} + @{s} = @{2 * g + s}$.
          - title: Allow a second pair
            text: |
              Deleting O and inserting U replaces that substitution, for $4 \times @{g} = @{4 * g}$. Further pairs would only add cost.
          - title: Choose the cheapest plan
            text: |
              A table with these prices in place of the 1s makes the same comparison.
              $$\min(@{O[1]}, @{O[2]}, @{O[3]}) = @{min(O)}$$
        takeaway: Changing the prices of edits can change the best alignment, so put the prices inside the minimization.
