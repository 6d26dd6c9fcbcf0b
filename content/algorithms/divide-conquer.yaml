skills:
  - Trace a binary search and count its probes
  - Count the multiplications of repeated squaring
  - Turn a recursive algorithm into a recurrence
  - Add up the levels of a recursion tree
  - Solve recurrences with the master theorem
  - Work out what Karatsuba's and Strassen's methods save
lessons:
  - id: halving-the-problem
    title: Halving the Problem
    cards:
      - title: Each probe discards half
        text: |
          **Binary search** keeps the range of indexes, `lo` to `hi`, in which a key could lie in a sorted array. It **probes** the index `(lo + hi) // 2`. If that item is not the key, it discards the item and everything on the wrong side of it. An empty range means that the key is absent.

          All the possible searches form a tree. With indexes 0 to 6, every search probes 3, and then 1 or 5. Finding the item at index 4 takes three probes. The worst case for $n$ items is $\lfloor \log_2 n \rfloor + 1$.
        figures:
          - alt: A tree of probed indexes. The root 3 has children 1 and 5. The 1 has children 0 and 2, and the 5 has children 4 and 6.
            graph: |
              graph {
                tree=binary
                3 -- 1; 3 -- 5; 1 -- 0; 1 -- 2; 5 -- 4; 5 -- 6
                4 [color=orange, style=filled]
              }
      - title: Squaring doubles an exponent
        text: |
          **Repeated squaring** finds $x^n$ by computing $x^{\lfloor n/2 \rfloor}$ once and squaring it. If $n$ is odd, it then multiplies by one more $x$. The base case $x^1$ costs nothing.

          For $x^{11}$, the exponents halve as 11, 5, 2, 1. Coming back up gives $x^2$, $x^4$, $x^5$, $x^{10}$ and $x^{11}$, which is five multiplications in place of ten.

          Halving drops the last binary digit of the exponent, and that digit is 1 exactly when the exponent is odd.
    problems:
      - id: probes-for-a-missing-key
        title: The path of a failed search
        skill: 1
        prompt: |
          A binary search looks for 40 in this array. The top row gives the indexes.

          It probes `mid = (lo + hi) // 2` and then sets `lo = mid + 1` or `hi = mid - 1`, starting from `lo = 0` and `hi = 11`. Put these items in the order in which it probes them.
        figures:
          - alt: Indexes 0 to 11 hold 3, 8, 14, 19, 25, 31, 38, 44, 52, 60, 67 and 73.
            graph: |
              graph {
                a [shape=record, margin=0.05, label="{0|3}|{1|8}|{2|14}|{3|19}|{4|25}|{5|31}|{6|38}|{7|44}|{8|52}|{9|60}|{10|67}|{11|73}"]
              }
        order:
          - text: '31'
            why: The middle of indexes 0 to 11 rounds down to 5.
          - text: '52'
            why: The key is above 31, and the middle of 6 to 11 rounds down to 8.
          - text: '38'
            why: The key is below 52, and the middle of 6 to 7 rounds down to 6.
          - text: '44'
            why: The key is above 38, which leaves only index 7.
        run:
          python: |
            a, lo, hi = [3, 8, 14, 19, 25, 31, 38, 44, 52, 60, 67, 73], 0, 11
            while lo <= hi:
                mid = (lo + hi) // 2
                print(a[mid])
                if a[mid] < 40: lo = mid + 1
                else: hi = mid - 1
        steps:
          - title: Probe the middle of the whole range
            text: |
              Half of 11 rounds down to index 5, which holds 31. That is below 40, so indexes 0 to 5 are ruled out.
          - title: Keep narrowing the range
            text: |
              Each probe moves one end just past the index that was probed.

              | Range | Index | Item |
              |---|---|---|
              | 6 to 11 | 8 | 52 |
              | 6 to 7 | 6 | 38 |
              | 7 to 7 | 7 | 44 |
          - title: See why the search stops
            text: |
              44 is too large, so `hi` drops to 6 while `lo` is 7. The range is empty, and `lo` marks where 40 would belong.
        takeaway: A failed binary search closes in on the gap where the missing key would go.
      - id: multiplications-for-a-power
        title: The cost of one power
        skill: 2
        variants:
          - {n: 45, H: [45, 22, 11, 5, 2]}
          - {n: 109, H: [109, 54, 27, 13, 6, 3]}
          - {n: 200, H: [200, 100, 50, 25, 12, 6, 3]}
        let:
          odd: filter(H, "mod(x, 2) == 1")
        prompt: |
          How many multiplications does `power(x, @{n})` make?

          ```python
          def power(x, n):
              if n == 1:
                  return x
              h = power(x, n // 2)
              if n % 2 == 0:
                  return h * h
              return h * h * x
          ```
        number:
          answer: count(H) + count(odd)
          slips:
            - value: count(H)
              why: That counts only the squarings. An odd exponent needs a second multiplication.
            - value: count(H) + count(odd) + 1
              why: That charges for the exponent 1 because it is odd. The base case returns without multiplying.
            - value: n - 1
              why: That multiplies by `x` one copy at a time. Here `h` is computed once and used twice.
        run:
          python: |
            prompt
            log = []
            class X:
                def __mul__(s, o):
                    log.append(1)
                    return s
            power(X(), @{n})
            print(len(log))
        steps:
          - title: List the exponents of the calls
            text: |
              Each call halves the exponent and rounds down. Before the base case, they are @{H}.
          - title: Charge each call for its square
            text: |
              All @{count(H)} of those calls compute `h * h`, whether the exponent is even or odd.
          - title: Add the extra factor for odd exponents
            text: |
              The exponents @{odd} each lose one `x` in the rounding and must multiply it back in.
              $$@{count(H)} + @{count(odd)} = @{count(H) + count(odd)}$$
        takeaway: Repeated squaring pays once for every halving and once more for every halving that rounds.
      - id: costliest-exponent
        title: The most expensive of four powers
        skill: 2
        variants:
          - {k: 6, p: 97}
          - {k: 5, p: 41}
          - {k: 7, p: 193}
        prompt: |
          Repeated squaring computes $x^n$ by squaring $x^{\lfloor n/2 \rfloor}$, and multiplying by $x$ once more if $n$ is odd. Getting $x^1$ is free. Which exponent takes the most multiplications, counting squarings?
        choice:
          show: '@{it}'
          right: {value: 2^k - 1}
          wrong:
            - value: 2^(k + 2)
              why: The largest exponent has the most halvings, but none of them rounds, so it takes only @{k + 2}.
            - value: 2^(k + 1) + 1
              why: Being odd adds just one multiplication here. Halving gives @{2^k}, a power of 2, so it takes @{k + 2} in all.
            - value: p
              why: Being prime does not matter. In binary it is `@{bin(p)}`, which takes @{k} squarings and 2 more multiplications.
        run:
          python: |
            def cost(n): return 0 if n == 1 else cost(n // 2) + 1 + n % 2
            options = [@{2^(k + 2)}, @{2^(k + 1) + 1}, @{p}, @{2^k - 1}]
            assert [cost(n) for n in options] == [@{k + 2}] * 3 + [@{2 * k - 2}]
            print(max(options, key=cost))
        steps:
          - title: Connect the cost to the exponent's binary digits
            text: |
              Each digit after the leading one is dropped by a halving, which costs a squaring. If that digit is 1, it costs an extra multiplication too.
          - title: Count both kinds for each exponent
            text: |
              Leave out the leading 1, which is the free base case.

              | Exponent | Binary | Cost |
              |---|---|---|
              | @{2^k - 1} | `@{bin(2^k - 1)}` | @{k - 1} + @{k - 1} |
              | @{p} | `@{bin(p)}` | @{k} + 2 |
              | @{2^(k + 1) + 1} | `@{bin(2^(k + 1) + 1)}` | @{k + 1} + 1 |
              | @{2^(k + 2)} | `@{bin(2^(k + 2))}` | @{k + 2} + 0 |
          - title: Compare the totals
            text: |
              The smallest exponent, @{2^k - 1}, takes @{2 * k - 2} multiplications, while each of the others takes @{k + 2}.
        takeaway: The cost of a power depends on the exponent's length in bits and on how many of those bits are 1.
      - id: average-probes
        title: Probes in an average successful search
        skill: 1
        kind: chain
        variants:
          - {n: 10, edges: '4 -- 1; 4 -- 7; 1 -- 0; 1 -- 2; 7 -- 5; 7 -- 8; 2 -- 3 [side=right]; 5 -- 6 [side=right]; 8 -- 9 [side=right]'}
          - {n: 12, edges: '5 -- 2; 5 -- 8; 2 -- 0; 2 -- 3; 8 -- 6; 8 -- 10; 0 -- 1 [side=right]; 3 -- 4 [side=right]; 6 -- 7 [side=right]; 10 -- 9; 10 -- 11'}
          - {n: 9, edges: '4 -- 1; 4 -- 6; 1 -- 0; 1 -- 2; 6 -- 5; 6 -- 7; 2 -- 3 [side=right]; 7 -- 8 [side=right]'}
        let:
          T: 17 + 4 * (n - 7)
        prompt: |
          A sorted array has @{n} distinct keys. A binary search probes the middle of its range, rounding down, and stops if that item is the key. Otherwise it continues strictly to one side of it.

          Each of the @{n} keys is equally likely to be sought. What is the average number of probes?
        number:
          answer: T / n
          decimals: 2
          slips:
            - value: '2.5'
              why: That averages the costs 1 to 4 as if they were equally likely. Different numbers of keys have each cost.
            - value: T / n - 1
              why: That leaves out the last probe of each search, the one that finds the key.
            - value: '4'
              why: That is the worst case. Seven of the keys are found sooner.
        run:
          python: |
            def probes(k, lo, hi):
                mid = (lo + hi) // 2
                return 1 if k == mid else 1 + (probes(k, lo, mid - 1) if k < mid else probes(k, mid + 1, hi))
            print(sum(probes(k, 0, @{n - 1}) for k in range(@{n})) / @{n})
        steps:
          - title: Arrange the indexes by when they are probed
            text: |
              One key is found by the first probe, two by the second and four by the third. The remaining @{n - 7} need a fourth.
            figures:
              - alt: The tree of probed indexes has levels of 1, 2, 4 and @{n - 7} nodes.
                graph: |
                  graph {
                    tree=binary
                    @{edges}
                  }
          - title: Total the probes over all the keys
            text: |
              Multiply each level's cost by the number of keys on it.
              $$1 + 2 \times 2 + 3 \times 4 + 4 \times @{n - 7} = @{T}$$
          - title: Divide by the number of keys
            text: |
              Every key has the same weight, so the average is
              $$\frac{@{T}}{@{n}} \approx @{fix(T / n, 2)}$$
        takeaway: Most keys lie near the bottom of the search tree, so the average search saves only about one probe on the worst.
      - id: search-without-an-end
        title: Searching with no upper limit
        skill: 1
        kind: chain
        variants:
          - {p: 90}
          - {p: 700}
          - {p: 23}
        let:
          k: ceil(log2(p))
        prompt: |
          A service accepts every batch below some unknown size and rejects all others. You test the sizes 1, 2, 4, 8 and so on until one is rejected.

          Then you repeatedly test the size midway between the largest known to be accepted and the smallest known to be rejected, until those two differ by 1.

          The smallest rejected size turns out to be @{p}. How many tests did you make in all?
        number:
          answer: 2 * k
          slips:
            - value: 2 * k + 1
              why: That bisects the whole range up to @{2^k}. Everything up to @{2^(k - 1)} is already known to be accepted.
            - value: 2 * k - 1
              why: That counts @{k} doublings as @{k} tests, but the starting size of 1 is tested too.
            - value: k + 1
              why: That counts only the doubling phase, which just traps the limit between @{2^(k - 1)} and @{2^k}.
        run:
          python: |
            hi, tests = 1, 1
            while hi < @{p}: lo, hi, tests = hi, 2 * hi, tests + 1
            while hi - lo > 1:
                mid, tests = (lo + hi) // 2, tests + 1
                if mid < @{p}: lo = mid
                else: hi = mid
            print(tests)
        steps:
          - title: Find where the doubling stops
            text: |
              The first power of 2 that reaches @{p} is $2^@{k} = @{2^k}$. The exponents 0 to @{k} make @{k + 1} tests.
          - title: Measure the gap that is left
            text: |
              Size @{2^(k - 1)} was accepted, so the gap is $@{2^k} - @{2^(k - 1)} = 2^@{k - 1}$.
          - title: Halve the gap down to one
            text: |
              Each test halves it exactly, whatever the outcome, so @{k - 1} more are needed.
              $$@{k + 1} + @{k - 1} = @{2 * k}$$
        takeaway: Doubling to find a range and then bisecting it takes time logarithmic in the answer, with no limit known in advance.
  - id: recurrences-and-trees
    title: Recurrences and Recursion Trees
    cards:
      - title: Describe the cost of one call
        text: |
          A **recurrence** gives the time $T(n)$ of a recursive algorithm in terms of smaller inputs. Ask three things: how many recursive calls are actually made, how large each is, and how much work the call does itself.

          To find a maximum by solving both halves and comparing the two results,
          $$T(n) = 2T(n/2) + 1$$
          The coefficient counts **calls**. Arithmetic on a returned value, or reusing it, is just part of the call's own work.
      - title: Add the work level by level
        text: |
          A **recursion tree** labels each call with its own work. If every call makes $a$ calls on inputs $b$ times smaller, depth $d$ has $a^d$ calls of size $n/b^d$.

          This is the tree for $T(n) = 2T(n/2) + n^2$ with $T(1) = 1$. Its levels give $T(4) = 16 + 8 + 4 = 28$.

          If the level totals shrink by a fixed factor, the root sets the growth rate. If they grow by a fixed factor, the leaves do. If they are equal, multiply by the number of levels.
        figures:
          - alt: A root with work 16 has two children with work 4. Each of those has two leaves with work 1.
            graph: |
              graph {
                tree=binary
                r [label=16]; a [label=4]; b [label=4]; c [label=1]; d [label=1]; f [label=1]; g [label=1]
                r -- a; r -- b; a -- c; a -- d; b -- f; b -- g
              }
    problems:
      - id: four-recursive-plans
        title: Recurrences for four plans
        skill: 3
        prompt: |
          Match each recursive plan for $n$ items to the right side of its recurrence for $T(n)$. A scan costs $n$, and a fixed amount of work costs 1.
        match:
          - left: Weigh two halves once, then search the lighter
            right: $T(n/2) + 1$
            why: Two halves are formed, but only one is searched.
          - left: Scan to pair up players, then recurse on the winners
            right: $T(n/2) + n$
            why: The scan touches everyone, and one call handles the half who win.
          - left: Scan for the least item, then sort the rest
            right: $T(n - 1) + n$
            why: A whole scan removes just one item from the problem.
          - left: Move all but one disk, move that disk, move the rest again
            right: $2T(n - 1) + 1$
            why: The smaller task is carried out twice, around a single move.
        steps:
          - title: Count the recursive calls that really happen
            text: |
              Only the disk plan does its smaller task twice. The weighing makes two halves, but it discards one, so its coefficient is 1.
          - title: Find the size of each call
            text: |
              Keeping the lighter half or the winners leaves $n/2$ items. Setting aside one item or one disk leaves $n - 1$.
          - title: Add the work outside the calls
            text: |
              Pairing the players and finding the least item are scans, which add $n$. One weighing or one move adds 1.
        takeaway: A recurrence records the number of calls, their size and the work done outside them.
      - id: work-on-one-level
        title: The work on one level of a tree
        skill: 4
        variants:
          - {n: 64, b: 2, d: 3}
          - {n: 256, b: 4, d: 3}
          - {n: 128, b: 2, d: 4}
        let:
          s: n / b^d
        prompt: |
          The figure shows the top of the recursion tree for
          $$T(n) = 3T(n/@{b}) + n^2$$
          Each node shows one call's own work, and the root has depth 0. For $n = @{n}$, what is the total work of the nodes at depth @{d}?
        figures:
          - alt: A root with work n squared has three children, each with work equal to the square of n over @{b}.
            graph: |
              graph {
                node [shape=box]; ranksep=0.3
                r [label="n²"]; a [label="(n/@{b})²"]; b [label="(n/@{b})²"]; c [label="(n/@{b})²"]
                r -- {a b c}
              }
        number:
          answer: 3^d * s^2
          slips:
            - value: s^2
              why: That is the work of one call. There are @{3^d} calls at that depth.
            - value: 3^d * n^2 / b^d
              why: That divides a call's work by @{b} at each level. Its size is divided by @{b}, so its work is divided by @{b^2}.
            - value: 3 * d * s^2
              why: That adds three calls for each level. Every call makes three, so the count is multiplied.
        run:
          python: |
            sizes = [@{n}]
            for _ in range(@{d}): sizes = [s // @{b} for s in sizes for _ in range(3)]
            print(sum(s * s for s in sizes))
        steps:
          - title: Count the calls at that depth
            text: |
              Each level has three times as many calls as the one above, so there are $3^@{d} = @{3^d}$.
          - title: Find the work of one of them
            text: |
              Its input has been divided by @{b} at each level, leaving $@{n} / @{b^d} = @{s}$. Its own work is $@{s}^2 = @{s^2}$.
          - title: Multiply, and compare with the root
            text: |
              The level totals $@{3^d} \times @{s^2} = @{3^d * s^2}$. That is less than the root's @{n^2}, since each level does $@{frac(3, b^2)}$ of the work of the one above.
        takeaway: A level's work is its number of calls times the work for their reduced size.
      - id: recurrence-from-code
        title: Reading a recurrence from code
        skill: 3
        prompt: |
          Let $T(n)$ be the number of times that `f(n)` calls `work()`, including inside its recursive calls. Which recurrence holds when $n$ is a power of 3 greater than 1?

          ```python
          def f(n):
              if n == 1:
                  return 1
              total = 0
              for k in range(2):
                  total += 4 * f(n // 3)
                  for j in range(n):
                      work()
              return total
          ```
        choice:
          pick: '"twice"'
          options:
            - id: twice
              text: $T(n) = 2T(n/3) + 2n$
              why: Each of two passes makes one recursive call and $n$ calls of `work()`.
            - id: scaled
              text: $T(n) = 8T(n/3) + 2n$
              why: That reads the factor 4 as four calls. It only multiplies the value that one call returns.
            - id: thirds
              text: $T(n) = 3T(n/3) + 2n$
              why: That assumes that every third of the input gets a call. The loop makes only two.
            - id: once
              text: $T(n) = T(n/3) + n$
              why: That counts each line once, but the outer loop runs both the call and the scan twice.
        run:
          python: |
            prompt
            log = []
            def work(): log.append(1)
            def T(n):
                log.clear()
                f(n)
                return len(log)
            for name, a, c in [("twice", 2, 2), ("scaled", 8, 2), ("thirds", 3, 2), ("once", 1, 1)]:
                if all(T(n) == a * T(n // 3) + c * n for n in (3, 9, 27)): print(name)
        steps:
          - title: Separate the value returned from the work done
            text: |
              `4 * f(n // 3)` runs `f` once and scales its result. So that line accounts for $T(n/3)$ calls of `work()`.
          - title: Cost one pass of the outer loop
            text: |
              After the recursive call, the inner loop calls `work()` another $n$ times, for $T(n/3) + n$.
          - title: Account for all the passes
            text: |
              Nothing is saved between the two passes, so both pay in full.
              $$T(n) = 2T(n/3) + 2n$$
        takeaway: Count how often a recursive call is executed, not how often it is written or what multiplies its result.
      - id: whole-tree-total
        title: The exact total of a recursion tree
        skill: 4
        kind: chain
        variants:
          - {a: 3, b: 2, c: 5}
          - {a: 4, b: 3, c: 2}
          - {a: 5, b: 2, c: 3}
        let:
          n: b^3
          S: n + a * b^2 + a^2 * b
        prompt: |
          An algorithm's cost satisfies $T(1) = @{c}$ and, for larger powers of @{b},
          $$T(n) = @{a}T(n/@{b}) + n$$
          What is $T(@{n})$?
        number:
          answer: S + c * a^3
          slips:
            - value: S
              why: That leaves out the @{a^3} base cases at the bottom of the tree.
            - value: S + a^3
              why: That charges each leaf its size, 1. A base case costs @{c}.
            - value: 4 * n
              why: That gives all four levels the work of the root, but the calls multiply faster than they shrink.
        run:
          python: |
            def T(n): return @{c} if n == 1 else @{a} * T(n // @{b}) + n
            print(T(@{b^3}))
        steps:
          - title: Lay out the levels above the base case
            text: |
              Going down a level multiplies the calls by @{a} and divides their size by @{b}. Each call's own work equals its size.

              | Calls | Size | Work |
              |---|---|---|
              | 1 | @{n} | @{n} |
              | @{a} | @{b^2} | @{a * b^2} |
              | @{a^2} | @{b} | @{a^2 * b} |
          - title: Cost the leaves separately
            text: |
              The next level has $@{a}^3 = @{a^3}$ calls of size 1. They follow the base case, so they cost $@{a^3} \times @{c} = @{c * a^3}$.
          - title: Add all the levels
            text: |
              The totals grow downward, and the leaves are the largest part.
              $$@{n} + @{a * b^2} + @{a^2 * b} + @{c * a^3} = @{S + c * a^3}$$
        takeaway: The leaves of a recursion tree follow the base case, and they can outweigh every other level.
      - id: uneven-split
        title: A recursion with unequal parts
        skill: 4
        kind: chain
        variants:
          - {p: 3, key: linear}
          - {p: 4, key: nlog}
        prompt: |
          Small inputs take constant time, and larger ones take
          $$T(n) = T(n/5) + T(@{p}n/5) + n$$
          The figure shows each call's own work at the top of the recursion tree. How does $T(n)$ grow?
        figures:
          - alt: The root n has children n/5 and @{p}n/5. Their children are n/25, @{p}n/25, @{p}n/25 and @{p^2}n/25.
            graph: |
              graph {
                node [shape=box]; ranksep=0.3; nodesep=0.12; ordering=out
                r [label="n"]; a [label="n/5"]; b [label="@{p}n/5"]
                c [label="n/25"]; d [label="@{p}n/25"]; f [label="@{p}n/25"]; g [label="@{p^2}n/25"]
                r -- a; r -- b; a -- c; a -- d; b -- f; b -- g
              }
        choice:
          pick: key
          options:
            - id: linear
              text: $\Theta(n)$
              why: That needs the level totals to shrink. These two parts add up to the whole input, so they do not.
            - id: nlog
              text: $\Theta(n \log n)$
              why: That charges $n$ for every level. A fifth of the input is dropped at each split, so the levels shrink.
            - id: square
              text: $\Theta(n^2)$
              why: An uneven split is not enough for that. Both parts shrink by a fixed factor, so the depth is logarithmic.
            - id: log
              text: $\Theta(\log n)$
              why: That is the depth of the tree. The root alone already does $n$ work.
        run:
          python: |
            from functools import cache
            @cache
            def T(n): return 1 if n < 5 else T(n // 5) + T(@{p} * n // 5) + n
            ratio = T(10**16) / T(10**8)
            want = dict(linear=1e8, nlog=2e8, square=1e16, log=2)
            print(min(want, key=lambda k: abs(want[k] - ratio)))
        steps:
          - title: Compare a call's work with that of its children
            text: |
              A call of size $m$ has children whose work adds up to
              $$\frac{m}{5} + \frac{@{p}m}{5} = @{p == 3 ? "\frac{4m}{5}" : "m"}$$
              So each full level does @{p == 3 ? "four fifths of the work of" : "the same work as"} the one above.
          - title: Find how deep the tree goes
            text: |
              Every branch multiplies the size by $1/5$ or $@{p}/5$ at each step. So the shortest and longest branches both have $\Theta(\log n)$ levels.
          - title: Add the levels
            text: |
              @{p == 3 ? "A geometric series with a ratio of four fifths totals at most five times its first term, which is the work of the root." : "A logarithmic number of full levels each do as much as the root, and no level does more."} The total is $\Theta(@{p == 3 ? "n" : "n \log n"})$.
        takeaway: With linear work in each call, what matters is whether the parts add up to the whole input or to less.
  - id: master-theorem-and-multiplication
    title: Master Theorem, Fast Products
    cards:
      - title: The root against the leaves
        text: |
          Suppose that
          $$T(n) = aT(n/b) + \Theta(n^d)$$
          The root does $n^d$ work, and there are $n^p$ leaves, where $p = \log_b a$. The **master theorem** says that the larger exponent wins.

          | Case | $T(n)$ |
          |---|---|
          | $p < d$ | $\Theta(n^d)$ |
          | $p = d$ | $\Theta(n^d \log n)$ |
          | $p > d$ | $\Theta(n^p)$ |

          For $T(n) = 16T(n/2) + n^3$, we have $p = 4$ and $d = 3$, so the time is $\Theta(n^4)$.
      - title: Three products in place of four
        text: |
          Split two numbers into high and low halves, $aB + b$ and $cB + d$, where $B$ is a power of ten. Their product is
          $$acB^2 + (ad + bc)B + bd$$
          **Karatsuba's method** computes only $ac$, $bd$ and $(a + b)(c + d)$. Subtracting the first two from the third leaves the middle coefficient.

          For $12 \times 34$, the products are 3, 8 and 21. The middle is $21 - 3 - 8 = 10$, giving $300 + 100 + 8 = 408$. Three half-size calls and linear extra work take $\Theta(n^{\log_2 3})$ time.
      - title: Seven products in place of eight
        text: |
          The ordinary product of two $n \times n$ matrices takes $n^3$ multiplications of numbers. Cutting each matrix into four blocks does not help by itself, since it leaves eight half-size products.

          **Strassen's method** adds and subtracts blocks so that seven products are enough. For $n = 4$, two rounds of splitting take $7^2 = 49$ multiplications in place of 64. Its recurrence is
          $$T(n) = 7T(n/2) + \Theta(n^2)$$
          The extra additions make it slower on small blocks, so programs switch to the ordinary method there.
    problems:
      - id: four-master-cases
        title: Solving four recurrences
        skill: 5
        prompt: |
          Each expression is the right side of a recurrence for $T(n)$ with a constant base case. Match it to its solution.
        match:
          - left: $9T(n/3) + n$
            right: $\Theta(n^2)$
            why: There are $n^2$ leaves, which outweigh the root's $n$.
          - left: $4T(n/2) + n^2$
            right: $\Theta(n^2 \log n)$
            why: Every level does $n^2$ work, and the number of levels is logarithmic.
          - left: $2T(n/4) + n$
            right: $\Theta(n)$
            why: There are only $\sqrt{n}$ leaves, so the root dominates.
          - left: $5T(n/5) + n$
            right: $\Theta(n \log n)$
            why: Five fifths make a whole, so every level does $n$ work.
        verify: 'near(log(9, 3), 2) and near(log(4, 2), 2) and log(2, 4) < 1 and near(log(5, 5), 1)'
        steps:
          - title: Find the exponents of the leaves and the root
            text: |
              For $aT(n/b) + n^d$, the leaves have the exponent $p = \log_b a$.

              | Calls | $p$ | $d$ |
              |---|---|---|
              | $9T(n/3)$ | 2 | 1 |
              | $4T(n/2)$ | 2 | 2 |
              | $2T(n/4)$ | 0.5 | 1 |
              | $5T(n/5)$ | 1 | 1 |
          - title: Take the larger exponent where they differ
            text: |
              The levels then form a geometric series, which its largest term dominates. Nine calls give $\Theta(n^2)$, and two calls give $\Theta(n)$.
          - title: Count the levels where they tie
            text: |
              All the levels then do equal work, which adds a factor of $\log n$. Four calls give $\Theta(n^2 \log n)$, and five give $\Theta(n \log n)$.
        takeaway: The master theorem adds a logarithm only when the root and the leaves have the same exponent.
      - id: karatsuba-assembly
        title: A product from three smaller ones
        skill: 6
        variants:
          - {a: 12, b: 31, c: 21, d: 14}
          - {a: 23, b: 11, c: 15, d: 32}
          - {a: 14, b: 25, c: 30, d: 17}
        let:
          H: a * c
          L: b * d
          S: (a + b) * (c + d)
          M: S - H - L
        prompt: |
          Karatsuba's method multiplies two four-digit numbers, $100a + b$ and $100c + d$. Its three recursive calls return these values.
          $$ac = @{H}, \quad bd = @{L}$$
          $$(a + b)(c + d) = @{S}$$
          What is the product of the two numbers?
        number:
          answer: 10000 * H + 100 * M + L
          slips:
            - value: 10000 * H + 100 * S + L
              why: That uses @{S} as the middle coefficient, but it still contains $ac$ and $bd$.
            - value: 100 * H + 10 * M + L
              why: That shifts by powers of 10. Each half has two digits, so the shifts are powers of 100.
        verify: answer == (100 * a + b) * (100 * c + d)
        steps:
          - title: Expand the product to see what is missing
            text: |
              Multiplying out gives
              $$10^4 ac + 100(ad + bc) + bd$$
              We need the sum $ad + bc$, but not its two terms separately.
          - title: Extract that sum from the third product
            text: |
              The third product expands to $ac + ad + bc + bd$, so remove the two known terms.
              $$@{S} - @{H} - @{L} = @{M}$$
          - title: Shift the three parts and add
            text: |
              The high part moves four places and the middle part two.
              $$\begin{aligned} &@{commas(10000 * H)} + @{commas(100 * M)} + @{L} \\ &= @{commas(10000 * H + 100 * M + L)} \end{aligned}$$
        takeaway: Karatsuba's method saves a multiplication because only the sum of the two cross terms is needed.
      - id: strassen-with-a-cutoff
        title: Strassen's method with a cutoff
        skill: 6
        kind: chain
        variants:
          - {n: 512, s: 64}
          - {n: 1024, s: 32}
          - {n: 2048, s: 128}
        let:
          k: round(log2(n / s))
        prompt: |
          A library multiplies two $@{n} \times @{n}$ matrices by Strassen's method, but uses the ordinary method once the blocks are $@{s} \times @{s}$. What percentage of the multiplications of numbers does it **save**, compared with using the ordinary method throughout?
        number:
          answer: 100 * (1 - (7 / 8)^k)
          decimals: 1
          unit: '%'
          slips:
            - value: 12.5 * k
              why: That adds an eighth for each level. Each level saves an eighth of what the earlier ones left.
            - value: 100 * (7 / 8)^k
              why: That is the share of the multiplications that is still made.
            - value: 100 * (1 - (7 / 8)^log2(n))
              why: That splits all the way down to single numbers. Nothing is saved inside the blocks of size @{s}.
        run:
          python: |
            def cost(n): return n ** 3 if n == @{s} else sum(cost(n // 2) for _ in range(7))
            print(100 - 100 * cost(@{n}) / @{n} ** 3)
        steps:
          - title: Count the rounds of splitting
            text: |
              Each round halves the side. Since $@{n} / @{s} = 2^@{k}$, there are @{k} rounds.
          - title: Count the block products for each method
            text: |
              Strassen's method makes $7^@{k} = @{commas(7^k)}$ products of the smallest blocks. The ordinary method amounts to $8^@{k} = @{commas(8^k)}$ of them.
          - title: Compare the two counts
            text: |
              Each block product costs the same $@{s}^3$ multiplications, so that factor cancels.
              $$1 - \frac{@{commas(7^k)}}{@{commas(8^k)}} \approx @{pct(1 - (7 / 8)^k, 1)}$$
        takeaway: Each level of Strassen's method multiplies the number of multiplications by seven eighths.
      - id: which-improvement-counts
        title: Choosing what to optimize
        skill: 5
        kind: chain
        variants:
          - {a: 6, key: calls, now: 'n^{\log_2 6}', fewer: 'n^{\log_2 5}', cheap: 'n^{\log_2 6}', who: 'the leaves dominate'}
          - {a: 3, key: combine, now: 'n^2', fewer: 'n^2', cheap: 'n^{\log_2 3}', who: 'the root dominates'}
          - {a: 4, key: either, now: 'n^2 \log n', fewer: 'n^2', cheap: 'n^2', who: 'all the levels do equal work'}
        prompt: |
          An algorithm takes time
          $$T(n) = @{a}T(n/2) + n^2$$
          You can make one change: remove one of the recursive calls, or cut the combining work from $n^2$ to $n$. Which would lower the $\Theta$ growth rate of $T(n)$?
        choice:
          pick: key
          options:
            - id: calls
              text: Only removing a call
              why: Cheaper combining does lower the rate here, from $@{now}$ to $@{cheap}$.
            - id: combine
              text: Only cheaper combining
              why: Removing a call does lower the rate here, from $@{now}$ to $@{fewer}$.
            - id: either
              text: Either of the changes
              why: Both save steps, but @{who}, so one change leaves the rate at $@{now}$.
            - id: neither
              text: Neither of the changes
              why: That treats both as constant factors. The number of calls sets the exponent of the leaves, and the combining sets that of the root.
        run:
          python: |
            def T(a, d, k): return 1 if k == 0 else a * T(a, d, k - 1) + 2 ** (d * k)
            def helps(a, d): return T(@{a}, 2, 100) / T(a, d, 100) > 1.5 * T(@{a}, 2, 50) / T(a, d, 50)
            print([["neither", "combine"], ["calls", "either"]][helps(@{a - 1}, 2)][helps(@{a}, 1)])
        steps:
          - title: Find where the time goes now
            text: |
              The leaves have the exponent $\log_2 @{a}$, which is @{a > 4 ? "above" : a < 4 ? "below" : "equal to"} the root's 2. So @{who}, and the time is $\Theta(@{now})$.
          - title: Solve again with one call fewer
            text: |
              Now $\log_2 @{a - 1}$ faces 2. The larger exponent wins, giving $\Theta(@{fewer})$, which is @{key == "combine" ? "no better" : "an improvement"}.
          - title: Solve again with linear combining
            text: |
              Now $\log_2 @{a}$ faces 1, so the leaves win. That gives $\Theta(@{cheap})$, which is @{key == "calls" ? "no better" : "an improvement"}.
        takeaway: Find the part of the recursion tree that dominates before deciding what to speed up.
      - id: beating-karatsuba
        title: How many products a new method can afford
        skill: 6
        kind: chain
        variants:
          - {b: 3}
          - {b: 5}
          - {b: 7}
        let:
          L: b^log2(3)
        prompt: |
          A method for multiplying $n$-digit numbers cuts each into @{b} equal parts. It makes $a$ recursive products of that size, plus $\Theta(n)$ other work.

          What is the largest integer $a$ for which it is asymptotically faster than Karatsuba's method, which makes three half-size products plus $\Theta(n)$ other work?
        number:
          answer: floor(L)
          slips:
            - value: b^2 - 1
              why: That is enough to beat the ordinary quadratic method, but not Karatsuba's.
            - value: ceil(L)
              why: That rounds up, which makes the exponent slightly larger than Karatsuba's.
        verify: log(answer) / log(b) < log(3) / log(2) and log(answer + 1) / log(b) > log(3) / log(2)
        steps:
          - title: Find the exponent to beat
            text: |
              In $3T(n/2) + \Theta(n)$, the leaves dominate. Their exponent is $\log_2 3 \approx 1.585$.
          - title: Write the new method's exponent
            text: |
              Its recurrence is $aT(n/@{b}) + \Theta(n)$. For $a > @{b}$, the leaves dominate here too, so we need
              $$\log_@{b} a < \log_2 3$$
          - title: Solve for the number of products
            text: |
              Raise @{b} to the power of each side.
              $$a < @{b}^{1.585} \approx @{fix(L, 1)}$$
              The largest integer below that is @{floor(L)}.
        takeaway: Compare divide-and-conquer methods by their exponents, not by the fraction of products that one split saves.
