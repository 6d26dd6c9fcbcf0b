skills:
  - Rank functions by how fast they grow
  - Judge claims made with big-O, Omega and Theta
  - Count the steps of nested and halving loops
  - Predict running times from measurements
  - Find the inputs on which an algorithm is fastest and slowest
  - Pick a loop invariant that proves a loop correct
lessons:
  - id: growth-and-bounds
    title: Growth and Bounds
    cards:
      - title: Only large inputs decide
        text: |
          A function $g$ **grows faster** than $f$ if the ratio $g/f$ increases without limit. Constant factors and smaller added terms never change the verdict.

          Every positive power of $n$ grows faster than every power of $\log n$. Every exponential $c^n$ with $c > 1$ grows faster than every power of $n$.

          To compare $n^3$ with $50n^2 \log n$, cancel $n^2$. That leaves $n$ against $50 \log n$, so $n^3$ wins in the end. Simplify first where you can, with $\log ab = \log a + \log b$ and $2^{\log_2 n} = n$.
      - title: Upper, lower and tight bounds
        text: |
          We write $f = O(g)$ if there are constants $c > 0$ and $n_0$ with
          $$f(n) \le c\,g(n) \quad \text{for all } n \ge n_0$$
          This is an **upper** bound, and it may be loose. Reversing the inequality gives the **lower** bound $f = \Omega(g)$. If both hold, the bound is **tight**, written $f = \Theta(g)$.

          For example, $4n + 9 \le 5n$ once $n \ge 9$, and $4n + 9$ is always above $4n$. So it is $\Theta(n)$. It is also $\Omega(\log n)$, but it is not $O(\log n)$.
    problems:
      - id: five-growth-rates
        title: Five functions in the long run
        skill: 1
        prompt: |
          Put these functions in order from the slowest growing to the fastest growing as $n$ increases without limit.
        order:
          - text: $(\log_2 n)^3$
            why: Any fixed power of a logarithm is overtaken by every positive power of $n$.
          - text: $\sqrt{n}$
            why: It is the power $n^{1/2}$, so it overtakes the cubed logarithm.
          - text: $100\,n \log_2 n$
            why: Its ratio to $\sqrt{n}$ is $100\sqrt{n}\log_2 n$, which keeps growing.
          - text: $n^2 / 1000$
            why: After canceling one $n$, a multiple of $n$ faces a multiple of $\log_2 n$ and wins.
          - text: $1.1^n$
            why: A base above 1, however slightly, overtakes every polynomial.
        verify: 'n = 1e12; log2(n)^3 < sqrt(n) and sqrt(n) < 100 * n * log2(n) and 100 * n * log2(n) < n^2 / 1000 and log(n^2 / 1000) < n * log(1.1)'
        steps:
          - title: Sort the functions into families
            text: |
              One is a power of a logarithm, one is an exponential, and three are built on powers of $n$. So $(\log_2 n)^3$ is slowest and $1.1^n$ is fastest.
          - title: Drop the constant factors
            text: |
              The 100 and the 1000 only move the points where the curves cross. That leaves $n^{1/2}$, $n \log_2 n$ and $n^2$.
          - title: Compare the remaining neighbors by ratio
            text: |
              The ratios are $\sqrt{n}\log_2 n$ and $n / \log_2 n$. Both grow without limit, so those three are already in order.
        takeaway: Rank by family and then by exponent, and use logarithmic factors only to break ties.
      - id: one-true-bound
        title: Four claims about a step count
        skill: 2
        prompt: |
          An algorithm takes exactly $f(n) = 3n^2 + 40n\log_2 n$ steps. Which claim is true?
        choice:
          right: $f(n) = O(n^3)$
          wrong:
            - text: $f(n) = \Theta(n^2 \log n)$
              why: That combines the largest factors of different terms. The terms are added, so only the faster one counts.
            - text: $f(n) = O(n \log n)$
              why: That picks the term with the larger coefficient. The quadratic term overtakes it.
            - text: $f(n) = \Omega(n^3)$
              why: That reads $\Omega$ as an upper bound. It claims that $f$ grows at least as fast as $n^3$.
        steps:
          - title: Find the term that dominates
            text: |
              Dividing $f(n)$ by $n^2$ gives $3 + 40(\log_2 n)/n$, which settles toward 3. So $f(n) = \Theta(n^2)$.
          - title: Work out which bounds follow from that
            text: |
              An $O$ claim holds for anything that grows at least as fast as $n^2$. An $\Omega$ claim holds for anything that grows no faster, and a $\Theta$ claim needs both.
          - title: Test the functions on offer
            text: |
              Both $n^3$ and $n^2 \log n$ outgrow $n^2$, so they are upper bounds only, and $n \log n$ is a lower bound only. That leaves $O(n^3)$, which is loose but true.
        takeaway: A big-O bound can be true without being tight.
      - id: least-threshold
        title: Where a bound starts to hold
        skill: 2
        variants:
          - {a: 2, b: 6, c: 16, r: 8}
          - {a: 5, b: 7, c: 30, r: 10}
          - {a: 3, b: 4, c: 21, r: 7}
        prompt: |
          To prove that $f(n) = @{poly([a, b, c], "n")}$ is $O(n^2)$, you choose the constant @{a + 1}. What is the least positive integer $n_0$ such that $f(n) \le @{a + 1}n^2$ for all $n \ge n_0$?
        number:
          answer: r
          slips:
            - value: b
              why: That makes the spare $n^2$ cover only $@{b}n$. It must cover the @{c} as well.
            - value: b + c
              why: That replaces @{c} with $@{c}n$. It gives a threshold that works, but not the least one.
            - value: r + 1
              why: That demands a strict inequality. The two sides are equal at @{r}, which is allowed.
        run:
          python: |
            print(1 + max(n for n in range(1, 1000) if @{a} * n * n + @{b} * n + @{c} > @{a + 1} * n * n))
        steps:
          - title: Move everything to one side
            text: |
              The chosen constant leaves one spare $n^2$ to pay for the smaller terms.
              $$n^2 - @{b}n - @{c} \ge 0$$
          - title: Factor to see where the sign changes
            text: |
              The numbers @{r} and @{r - b} multiply to @{c} and differ by @{b}.
              $$(n - @{r})(n + @{r - b}) \ge 0$$
              The second factor is always positive, so this holds exactly when $n \ge @{r}$.
          - title: Check the boundary
            text: |
              At $n = @{r}$, we get $@{a * r^2} + @{b * r} + @{c} = @{(a + 1) * r^2}$, which just equals $@{a + 1} \times @{r}^2$.
        takeaway: Any constant above the leading coefficient absorbs the smaller terms once the input is large enough.
      - id: growth-in-disguise
        title: Familiar growth rates in disguise
        skill: 1
        kind: chain
        prompt: |
          Match each function to its growth rate. Take $n$ to be a power of 2.
        match:
          - left: $\log_2 (n^5)$
            right: $\Theta(\log n)$
            why: The exponent comes out as a constant factor of 5.
          - left: $1 + 2 + 4 + 8 + \cdots + n$
            right: $\Theta(n)$
            why: The doubling terms total $2n - 1$.
          - left: $\log_2 (n!)$
            right: $\Theta(n \log n)$
            why: It is a sum of $n$ logarithms, and half of them are within 1 of $\log_2 n$.
          - left: $4^{\log_2 n}$
            right: $\Theta(n^2)$
            why: It is the square of $2^{\log_2 n}$, which is $n$.
        verify: 'near(log2(64^5), 5 * 6) and sumOf("2^x", 0, 6) == 2 * 64 - 1 and near(4^log2(64), 64^2) and log2(factorial(64)) < 64 * 6 and log2(factorial(64)) > 32 * 5'
        steps:
          - title: Simplify with the laws of logarithms
            text: |
              A power inside a logarithm is only a factor, so $\log_2(n^5) = 5\log_2 n$. A logarithm in an exponent undoes the exponential.
              $$4^{\log_2 n} = \left(2^{\log_2 n}\right)^2 = n^2$$
          - title: Add up the doubling series
            text: |
              Each term is one more than all the earlier ones together. So the terms before $n$ total $n - 1$, and the sum is $2n - 1$.
          - title: Trap the factorial between two bounds
            text: |
              The logarithm of $n!$ adds $n$ terms, each at most $\log_2 n$. The larger half are each at least $\log_2(n/2)$. Both bounds on the total grow like $n \log n$.
        takeaway: Simplify a function before ranking it, since an exponent or a factorial may be canceled by a logarithm.
      - id: what-a-bound-implies
        title: Reasoning from an upper bound
        skill: 2
        kind: chain
        prompt: |
          The functions $f$ and $g$ are positive and increasing, and $f = O(g)$. Which statement **must** be true?
        choice:
          right: $f + g = \Theta(g)$
          wrong:
            - text: $2^f = O(2^g)$
              why: A constant factor matters in an exponent. With $f = 2n$ and $g = n$, this would make $4^n = O(2^n)$.
            - text: $f \cdot g = \Theta(g^2)$
              why: That treats the bound as tight. With $f = n$ and $g = n^2$, the product is $n^3$, which is not $\Theta(n^4)$.
            - text: $f \le g$ for all large $n$
              why: That forgets the constant in the definition. The function $2n$ is $O(n)$, yet it is always larger than $n$.
        steps:
          - title: Write down exactly what is given
            text: |
              For some constant $c$ and all large $n$, we have $f \le cg$. The constant may be above 1, and $f$ may be far below this limit.
          - title: Try both extremes as counterexamples
            text: |
              Taking $f = 2n$ and $g = n$ makes $f$ larger than $g$, and makes $2^f / 2^g = 2^n$ unbounded. Taking $f = n$ and $g = n^2$ makes the product grow more slowly than $g^2$.
          - title: Prove the claim that survives
            text: |
              Since $f$ is positive and at most $cg$,
              $$g \le f + g \le (c + 1)g$$
              The sum lies between two constant multiples of $g$, so it is $\Theta(g)$.
        takeaway: Test a claim about big-O on a constant multiple and on a much smaller function before trying to prove it.
  - id: loops-and-timings
    title: Loops and Timings
    cards:
      - title: Add up the inner loop
        text: |
          If an inner loop always makes the same number of passes, multiply by the outer count. If its length depends on the outer variable, **add** its lengths instead. Two sums cover most cases.
          $$1 + 2 + \cdots + m = \frac{m(m + 1)}{2}$$
          $$m + \frac{m}{2} + \frac{m}{4} + \cdots + 1 < 2m$$
          A variable that is halved or doubled crosses the range from 1 to $n$ in about $\log_2 n$ passes. Halving 20 and rounding down gives 20, 10, 5, 2, 1. In Python, `range(a, b)` stops before `b`.
      - title: Read growth from ratios
        text: |
          If the time is $T = cn^k$, doubling $n$ multiplies it by $2^k$. The machine's constant $c$ cancels, so a ratio of two timings reveals $k$.

          Suppose that a run takes 5 s, and one on twice the input takes 20 s. The ratio is 4, so $k = 2$. Ten times the first input would take $5 \times 10^2 = 500$ s.

          An exponential time $T = cb^n$ behaves differently. It is multiplied by a fixed factor whenever a fixed amount is **added** to $n$.
    problems:
      - id: pairs-with-a-gap
        title: An inner loop that starts later
        skill: 3
        variants:
          - {n: 20, g: 3}
          - {n: 30, g: 5}
          - {n: 16, g: 2}
        let:
          m: n - g
        prompt: |
          What does this code print?

          ```python
          count = 0
          for i in range(@{n}):
              for j in range(i + @{g}, @{n}):
                  count += 1
          print(count)
          ```
        number:
          answer: m * (m + 1) / 2
          slips:
            - value: n * m
              why: That gives every inner loop the length of the first. It gets one pass shorter each time.
            - value: m * (m - 1) / 2
              why: That starts the sum one term too low. With `i` at 0, `j` takes the @{m} values from @{g} to @{n - 1}.
        run:
          python: prompt
        steps:
          - title: Measure the longest inner loop
            text: |
              When `i` is 0, `j` runs from @{g} to @{n - 1}. That is $@{n} - @{g} = @{m}$ passes.
          - title: See how the length changes
            text: |
              Each later `i` starts `j` one place further on. The lengths fall to 1 when `i` is @{m - 1}, and after that the range is empty.
          - title: Add the lengths
            text: |
              They are the whole numbers from @{m} down to 1.
              $$\frac{@{m} \times @{m + 1}}{2} = @{m * (m + 1) / 2}$$
        takeaway: When an inner loop's bounds depend on the outer variable, sum its lengths instead of multiplying.
      - id: extrapolate-a-power
        title: A prediction from three timings
        skill: 4
        variants:
          - {t: 0.5, k: 3, m: 3}
          - {t: 0.3, k: 2, m: 5}
          - {t: 0.1, k: 3, m: 5}
        let:
          T: round(t * 4^k, 6)
        prompt: |
          A program's running time has the form $cn^k$. Use these measurements to predict its time for $n = @{commas(4000 * m)}$.

          | $n$ | Time (s) |
          |---|---|
          | 1,000 | @{t} |
          | 2,000 | @{t * 2^k} |
          | 4,000 | @{T} |
        number:
          answer: round(T * m^k, 6)
          unit: s
          slips:
            - value: round(T * m, 6)
              why: That scales the time in proportion to $n$, but each doubling multiplies it by @{2^k}, not by 2.
            - value: round(T * 2^k, 6)
              why: That is the time after one more doubling, at 8,000. The input grows by a factor of @{m}.
        verify: near(log(answer / t) / log(4 * m), log((t * 2^k) / t) / log(2))
        steps:
          - title: Compare neighboring measurements
            text: |
              Dividing two timings cancels $c$. Each doubling of $n$ multiplies the time by
              $$\frac{@{T}}{@{t * 2^k}} = @{2^k}$$
          - title: Turn the ratio into an exponent
            text: |
              Doubling $n$ multiplies $n^k$ by $2^k$. Since $2^@{k} = @{2^k}$, the exponent is @{k}.
          - title: Scale from the largest run
            text: |
              The new input is @{m} times 4,000.
              $$@{T} \times @{m}^@{k} = @{T * m^k}\ \text{s}$$
        takeaway: Get the exponent from a doubling experiment, and then raise the new size ratio to that exponent.
      - id: halving-outside
        title: A full scan inside a halving loop
        skill: 3
        prompt: |
          How does the final value of `count` grow with `n`?

          ```python
          count = 0
          k = n
          while k >= 1:
              for j in range(k):
                  count += 1
              k //= 2
          ```
        choice:
          pick: '"linear"'
          options:
            - id: linear
              text: $\Theta(n)$
              why: The scans shrink by half each time, so they total less than twice the first.
            - id: nlog
              text: $\Theta(n \log n)$
              why: That charges every scan as much as the first. It is an upper bound, but not a tight one.
            - id: log
              text: $\Theta(\log n)$
              why: That counts only the passes of the outer loop. The first scan alone adds $n$.
            - id: square
              text: $\Theta(n^2)$
              why: That would follow if `k` fell by 1 in each pass. Here it is halved.
        run:
          python: |
            code = """
            prompt
            """
            counts = []
            for n in (64, 4096):
                names = dict(n=n)
                exec(code, names)
                counts.append(names["count"])
            ratios = dict(linear=64, nlog=128, log=2, square=4096)
            print(min(ratios, key=lambda name: abs(ratios[name] - counts[1] / counts[0])))
        steps:
          - title: List the lengths of the inner loop
            text: |
              Each scan adds `k`, and `k` takes the values $n$, $n/2$, $n/4$ and so on down to 1, rounded down.
          - title: Bound their total from both sides
            text: |
              The first scan alone gives $n$. Each later one covers at most half of what is left of $2n$, so the total lies between $n$ and $2n$. That is $\Theta(n)$.
          - title: Try one value
            text: |
              For $n = 16$, the count is $16 + 8 + 4 + 2 + 1 = 31$. Five scans of full length would have made 80.
        takeaway: When the work halves in each round, the first round sets the growth rate of the total.
      - id: doubling-and-halving
        title: One loop doubles and the other halves
        skill: 3
        kind: chain
        variants:
          - {n: 100}
          - {n: 1000}
          - {n: 300}
        let:
          m: floor(log2(n)) + 1
        prompt: |
          What does this code print?

          ```python
          count = 0
          i = 1
          while i <= @{n}:
              j = i
              while j >= 1:
                  count += 1
                  j //= 2
              i *= 2
          print(count)
          ```
        number:
          answer: m * (m + 1) / 2
          slips:
            - value: m^2
              why: That gives every inner loop @{m} passes. It starts from `i`, so the early ones are shorter.
            - value: 2^m - 1
              why: That adds up the values of `i`, as if `j` fell by 1 in each pass. It is halved.
            - value: m * (m - 1) / 2
              why: That leaves out the pass in which `j` is 1. The test still holds then.
        run:
          python: prompt
        steps:
          - title: List the values of the outer variable
            text: |
              They are the powers of 2 from $2^0$ to $2^@{m - 1} = @{2^(m - 1)}$. The next one, @{2^m}, is above @{n}.
          - title: Count the inner passes for one of them
            text: |
              Starting from $2^p$, `j` visits every power of 2 down to $2^0$. That is $p + 1$ passes.
          - title: Sum over the outer loop
            text: |
              The inner loops have lengths 1, 2 and so on up to @{m}.
              $$\frac{@{m} \times @{m + 1}}{2} = @{m * (m + 1) / 2}$$
              For a general limit $n$, this grows like $(\log n)^2$.
        takeaway: For a loop that doubles or halves its variable, count with the exponent instead of the value.
      - id: exponential-budget
        title: The largest input that fits a time limit
        skill: 4
        kind: chain
        variants:
          - {n: 30, d: 2, t: 2, q: 3, h: 10}
          - {n: 24, d: 3, t: 5, q: 4, h: 8}
          - {n: 40, d: 4, t: 3, q: 5, h: 24}
        let:
          B: 3600 * h
          g: log(B / t) / log(q)
        prompt: |
          A search takes $cb^n$ seconds on $n$ items. It needs @{t} s for @{n} items and @{t * q} s for @{n + d} items. What is the largest number of items that it can finish within @{h} hours?
        number:
          answer: n + floor(d * g)
          slips:
            - value: n + floor(g)
              why: That multiplies the time by @{q} for every extra item. It takes @{d} extra items to do that.
            - value: n + ceil(d * g)
              why: That rounds up, which takes the run past the time limit.
            - value: floor(d * g)
              why: That is the number of extra items. They come on top of the @{n} that take @{t} s.
        run:
          python: |
            n, t, b = @{n}, @{t}, @{q} ** (1 / @{d})
            while t * b <= @{h} * 3600: n, t = n + 1, t * b
            print(n)
        steps:
          - title: Find what a few more items do to the time
            text: |
              Adding @{d} items multiplies it by $@{t * q} / @{t} = @{q}$. For an exponential, the same is true from any starting size.
          - title: Express the limit as a multiple of a known run
            text: |
              The limit is $@{h} \times 3600 = @{commas(B)}$ s, which is @{commas(B / t)} times the run on @{n} items.
          - title: Solve for the extra items
            text: |
              With $x$ more items, we need $@{q}^{x/@{d}} \le @{commas(B / t)}$. Take logarithms and multiply by @{d}.
              $$x \le \frac{@{d} \ln(@{B / t})}{\ln(@{q})} \approx @{fix(d * g, 1)}$$
          - title: Round in the safe direction
            text: |
              Only @{floor(d * g)} whole items fit, for a total of $@{n} + @{floor(d * g)} = @{n + floor(d * g)}$.
        takeaway: With exponential growth, multiplying the time available only adds to the size that you can handle.
  - id: cases-and-invariants
    title: Worst Cases and Invariants
    cards:
      - title: Same size, different work
        text: |
          Among all the inputs of one size, the **best case** takes the fewest steps and the **worst case** takes the most. To find them, look for the places where the algorithm can stop early. Then build an input that triggers such an exit at once, or delays it as long as possible.

          A left-to-right search for 7 makes one comparison in `[7, 2, 5]` and three in `[2, 5, 7]`. A bound is the true worst case only if some input actually reaches it.
      - title: A fact that every pass preserves
        text: |
          A **loop invariant** is true every time that the loop's test is evaluated, including the last. A proof needs three things: it holds at the start, each pass preserves it, and together with the failed test it gives the wanted result.

          ```python
          q, r = 0, n
          while r >= d:
              q, r = q + 1, r - d
          ```

          Here $qd + r = n$ holds at the start. Each pass adds $d$ to one term and takes $d$ from the other. At the exit $0 \le r < d$, so for positive inputs these are the quotient and remainder.
    problems:
      - id: slowest-duplicate-test
        title: The slowest of four duplicate tests
        skill: 5
        prompt: |
          On which list does this function compare the most pairs of items?

          ```python
          def has_duplicate(a):
              n = len(a)
              for i in range(n):
                  for j in range(i + 1, n):
                      if a[i] == a[j]:
                          return True
              return False
          ```
        choice:
          right: '`[4, 9, 6, 6, 2]`'
          wrong:
            - text: '`[6, 4, 9, 2, 6]`'
              why: The copies are far apart, but one is at index 0, so the opening scan finds them in 4 comparisons.
            - text: '`[4, 6, 9, 2, 6]`'
              why: The later copy is at the very end, but the earlier copy decides which scan succeeds. This takes 7 comparisons.
            - text: '`[6, 6, 6, 6, 6]`'
              why: This has the most equal pairs, but the function returns at the first one.
        run:
          python: |
            prompt
            class Item:
                def __init__(s, v): s.v = v
                def __eq__(s, o):
                    log.append(1)
                    return s.v == o.v
            costs = {}
            for a in [[4, 9, 6, 6, 2], [6, 4, 9, 2, 6], [4, 6, 9, 2, 6], [6] * 5]:
                log = []
                has_duplicate([Item(v) for v in a])
                costs[len(log)] = a
            assert list(costs) == [8, 4, 7, 1]
            print(costs[max(costs)])
        steps:
          - title: Find the order in which pairs are tried
            text: |
              Index 0 is compared with all 4 later items, then index 1 with 3, then index 2 with 2, and so on.
          - title: Decide what delays the early return
            text: |
              The function stops during the scan for the **earlier** of two equal items. The further right that item is, the more full scans come before it.
          - title: Count for the list that holds out longest
            text: |
              In `[4, 9, 6, 6, 2]`, two scans fail before the match, for $4 + 3 + 1 = 8$ comparisons. A list with no duplicate would take all 10.
        takeaway: To slow an algorithm down, put what it seeks late in the order in which it looks.
      - id: invariant-for-a-sum
        title: Proving that a loop adds a list
        skill: 6
        prompt: |
          Which statement holds at every evaluation of the loop test, **and** shows that `s` ends as the sum of the list? The slice `a[:k]` is the first `k` items, and `a[k:]` is the rest.

          ```python
          s, k = 0, len(a)
          while k != 0:
              k -= 1
              s += a[k]
          ```
        choice:
          right: '`s == sum(a[k:])`'
          wrong:
            - text: '`s == sum(a[:k])`'
              why: That fits a loop that moves left to right. Here the first `k` items are the ones not yet added.
            - text: '`s == sum(a[k + 1:])`'
              why: That is true in the middle of a pass. By the next test, `a[k]` has been added too.
            - text: '`0 <= k <= len(a)`'
              why: That is always true, but it says nothing about `s`, so it cannot prove the result.
        run:
          python: |
            a = [3, 5, 9]
            states = [(0, 3)]
            while states[-1][1]:
                s, k = states[-1]
                states.append((s + a[k - 1], k - 1))
            for text in ["s == sum(a[k:])", "s == sum(a[:k])", "s == sum(a[k + 1:])", "0 <= k <= len(a)"]:
                def holds(s, k): return eval(text, dict(a=a, s=s, k=k))
                if all(holds(*st) for st in states) and [s for s in range(40) if holds(s, 0)] == [17]: print(text)
        steps:
          - title: Describe the part of the list that is finished
            text: |
              The loop works from the right end. After a pass, the items from index `k` on have been added, which suggests `s == sum(a[k:])`.
          - title: Check the start and one pass
            text: |
              At the start, that slice is empty and `s` is 0. Lowering `k` puts one more item into the slice, and the next line adds that same item to `s`.
          - title: Combine it with the exit condition
            text: |
              The loop ends when `k` is 0. The slice is then the whole list, so `s` is its sum.
        takeaway: A useful invariant describes the work done so far and turns into the goal when the loop ends.
      - id: worst-case-matching
        title: The worst case of a simple text search
        skill: 5
        kind: chain
        variants:
          - {n: 40, m: 6}
          - {n: 100, m: 8}
          - {n: 60, m: 12}
        prompt: |
          A search tries a pattern of @{m} letters at each position where it fits inside a text of @{n} letters, from left to right. At each position, it compares letters from left to right until one differs. It stops for good at the first full match.

          Over all texts and patterns of these lengths, what is the greatest number of letter comparisons?
        number:
          answer: (n - m + 1) * m
          slips:
            - value: n * m
              why: That starts the pattern at every letter. It does not fit at the last @{m - 1} of them.
            - value: (n - m) * m
              why: That misses one position. The starting indexes run from 0 to @{n - m}, including both ends.
            - value: (n - m + 1) * (m - 1)
              why: That counts only the letters that agree. Finding the one that differs takes a comparison too.
        run:
          python: |
            text, pattern, count = "a" * @{n}, "a" * @{m - 1} + "b", 0
            while len(text) >= len(pattern):
                for x, y in zip(text, pattern):
                    count += 1
                    if x != y: break
                text = text[1:]
            print(count)
        steps:
          - title: Count the positions at which the pattern fits
            text: |
              It can start at indexes 0 to @{n - m}, which makes @{n - m + 1} positions.
          - title: Bound the work over all of them
            text: |
              No position can take more than @{m} comparisons.
              $$@{n - m + 1} \times @{m} = @{(n - m + 1) * m}$$
          - title: Build an input that reaches the bound
            text: |
              Let the text be all `a`, and let the pattern be @{m - 1} copies of `a` followed by `b`. Every position fails, but only on its last comparison, so the bound is reached.
        takeaway: An exact worst case needs both an upper bound and an input that attains it.
      - id: passes-with-early-exit
        title: Ranking inputs for a sort that stops early
        skill: 5
        kind: chain
        prompt: |
          One pass of bubble sort goes from left to right, swapping each pair of neighbors that is out of increasing order. Passes are repeated until one of them makes no swap.

          Put these inputs in order from the fewest passes to the most.
        order:
          - text: '`[6, 1, 2, 3, 4, 5]`'
            why: The 6 is carried all the way right in a single pass, and a second pass confirms the order.
          - text: '`[3, 2, 1, 6, 5, 4]`'
            why: The 1 and the 4 each have two larger items to get past, so it takes three passes.
          - text: '`[1, 2, 4, 5, 6, 3]`'
            why: The 3 has three larger items to get past, so it takes four passes.
          - text: '`[2, 3, 4, 5, 1, 6]`'
            why: The 1 has four larger items to get past, so it takes five passes.
        run:
          python: |
            def passes(a):
                b = a[:]
                for j in range(5):
                    if b[j] > b[j + 1]: b[j], b[j + 1] = b[j + 1], b[j]
                return 1 if a == b else 1 + passes(b)
            lists = sorted([[1, 2, 4, 5, 6, 3], [2, 3, 4, 5, 1, 6], [3, 2, 1, 6, 5, 4], [6, 1, 2, 3, 4, 5]], key=passes)
            assert list(map(passes, lists)) == [2, 3, 4, 5]
            print(*lists, sep="\n")
        steps:
          - title: See how far one pass can move an item each way
            text: |
              A large item can be swapped again and again as the pass moves right. A small item moves just one place left, because the pass then leaves it behind.
          - title: Find the item that limits each input
            text: |
              Each pass takes exactly one larger item from the left of any item that has one. So look for the item with the most larger items before it.

              | Input | Most before one item |
              |---|---|
              | 6, 1, 2, 3, 4, 5 | 1 |
              | 3, 2, 1, 6, 5, 4 | 2 |
              | 1, 2, 4, 5, 6, 3 | 3 |
              | 2, 3, 4, 5, 1, 6 | 4 |
          - title: Add the pass that finds nothing to swap
            text: |
              The totals are 2, 3, 4 and 5. The two inputs with a single small item out of place are the slowest.
        takeaway: An input that looks nearly sorted can still be slow, so judge it by how the algorithm moves data.
      - id: invariant-for-a-product
        title: Proving a multiplication by halving
        skill: 6
        kind: chain
        prompt: |
          This loop multiplies the positive integers $x$ and $y$, leaving the product in $r$. Which equation holds at every evaluation of the loop test?

          ```python
          a, b, r = x, y, 0
          while b > 0:
              if b % 2 == 1:
                  r += a
              a, b = 2 * a, b // 2
          ```
        choice:
          right: '`r + a * b == x * y`'
          wrong:
            - text: '`a * b == x * y`'
              why: Doubling and halving cancel only when `b` is even. Rounding an odd `b` down loses one copy of `a`.
            - text: '`r + x * b == x * y`'
              why: That fits a loop that adds `x` and lowers `b` by 1. Here each unit of `b` is worth the current `a`.
            - text: '`r == x * y`'
              why: That is the goal at the exit. It is false at the start, when `r` is 0.
        run:
          python: |
            for text in ["r + a * b == x * y", "a * b == x * y", "r + x * b == x * y", "r == x * y"]:
                ok = True
                for x in range(1, 6):
                    for y in range(1, 20):
                        a, b, r = x, y, 0
                        while (ok := ok and eval(text, dict(a=a, b=b, r=r, x=x, y=y))) and b:
                            a, b, r = 2 * a, b // 2, r + a * (b % 2)
                if ok: print(text)
        steps:
          - title: Follow the product of a and b through an even pass
            text: |
              Nothing is rounded, so $(2a)(b/2) = ab$. The variable $r$ does not change either.
          - title: Follow it through an odd pass
            text: |
              Now $b$ becomes $(b - 1)/2$.
              $$2a \cdot \frac{b - 1}{2} = ab - a$$
              The product loses $a$, which is just what $r$ gains. So $r + ab$ is unchanged in both cases.
          - title: Evaluate that quantity at both ends
            text: |
              It starts as $0 + xy$. The loop ends with $b = 0$, and then $r + ab = xy$ says that $r = xy$.
        takeaway: Many invariants say that the result so far, combined with the work that remains, equals the goal.
