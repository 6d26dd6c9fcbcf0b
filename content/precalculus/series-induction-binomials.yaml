skills:
  - Decide whether an infinite geometric series has a sum, and find it
  - Turn a repeating decimal into a fraction with a series
  - Add up squares and cubes with closed formulas
  - Build an induction proof of a sum formula
  - Expand a power of a binomial with Pascal's triangle
  - Pick out one term of a binomial expansion
lessons:
  - id: infinite-geometric-series
    title: Infinite Geometric Series
    cards:
      - title: Endless terms with a finite total
        text: |
          In a **geometric series**, each term is the one before it times a fixed **ratio** $r$. If $|r| < 1$, the running totals settle toward a sum $S$.

          Everything after the first term $a$ is a copy of the series multiplied by $r$. So $S = a + rS$, which gives
          $$S = \frac{a}{1 - r}$$
          For $6 + 2 + \tfrac23 + \cdots$, the ratio is $\tfrac13$ and the sum is 9. If $|r| \ge 1$ and $a \ne 0$, there is **no sum**, whatever the formula says.
      - title: A repeating decimal is a series
        text: |
          A bar marks the digits that repeat forever. Each copy of a two-digit block is worth a hundredth of the one before, so
          $$0.\overline{12} = 0.12 + 0.0012 + \cdots$$
          This is geometric, with the ratio 0.01. Its sum is
          $$\frac{0.12}{1 - 0.01} = \frac{12}{99} = \frac{4}{33}$$
          A one-digit block has the ratio 0.1 instead. If some digits come before the repeating part, set them aside and add them back at the end.
    problems:
      - id: alternating-sum
        title: A series with alternating signs
        skill: 1
        variants:
          - {a: 45, p: 2, q: 3}
          - {a: 56, p: 3, q: 4}
          - {a: 36, p: 1, q: 2}
        let:
          r: p / q
        prompt: |
          What is the sum of this infinite geometric series?
          $$@{a} - @{a * p / q} + @{a * p^2 / q^2} - \cdots$$
        number:
          answer: a * q / (p + q)
          slips:
            - value: a * q / (q - p)
              why: That uses a positive ratio. The signs alternate, so the ratio is negative.
            - value: a * (1 - r + r^2)
              why: That adds only the three terms shown, but the series goes on forever.
        verify: 'near(answer, sumOf("a * (-p / q)^x", 0, 200))'
        steps:
          - title: Divide a term by the one before it
            text: |
              Keep the sign with the term.
              $$r = \frac{-@{a * p / q}}{@{a}} = @{frac(-p, q)}$$
              Its size is below 1, so the sum exists.
          - title: Divide the first term by one minus the ratio
            text: |
              Subtracting a negative ratio makes the denominator larger than 1.
              $$\frac{@{a}}{1 + @{frac(p, q)}} = @{a} \times @{frac(q, p + q)} = @{a * q / (p + q)}$$
          - title: Check against the running totals
            text: |
              They overshoot and undershoot in turn, so the sum should lie between the first two, @{a} and @{a - a * p / q}.
        takeaway: Alternating signs mean a negative ratio, and its sign must go into the sum formula.
      - id: delayed-repeating-decimal
        title: A decimal that repeats after a delay
        skill: 2
        variants:
          - {d: 3, B: 18}
          - {d: 2, B: 45}
          - {d: 4, B: 27}
        prompt: |
          Which fraction equals $0.@{d}\overline{@{B}}$, in which only the digits @{B} repeat?
        choice:
          show: $@{frac(it[1], it[2])}$
          right: {value: '[99 * d + B, 990]'}
          wrong:
            - value: '[100 * d + B, 999]'
              why: That repeats all three digits. The @{d} appears only once.
            - value: '[99 * d + 10 * B, 990]'
              why: That starts the series at @{B / 100}. The first block is one place further right, at @{B / 1000}.
            - value: '[90 * d + B, 900]'
              why: That uses a ratio of 0.1, but each block is two places further right than the last.
        verify: 'floor(answer[1] / answer[2] * 1e7) == d * 1e6 + B * 10101'
        steps:
          - title: Separate the part that does not repeat
            text: |
              After @{d / 10}, the first block is worth @{B / 1000}. Each later block is two places further right, so the ratio is 0.01.
          - title: Sum the repeating blocks
            text: |
              They form an infinite geometric series.
              $$\frac{@{B / 1000}}{1 - 0.01} = \frac{@{B}}{990}$$
          - title: Add the opening digit back
            text: |
              Write @{d / 10} over the same denominator, and reduce.
              $$\frac{@{99 * d}}{990} + \frac{@{B}}{990} = @{frac(99 * d + B, 990)}$$
        takeaway: The position of the first repeating block gives the first term, and the block's length gives the ratio.
      - id: bouncing-ball-distance
        title: The whole path of a bouncing ball
        skill: 1
        kind: chain
        variants:
          - {h: 5, p: 60}
          - {h: 2, p: 75}
          - {h: 3, p: 80}
        let:
          r: p / 100
          U: round(h * r / (1 - r), 6)
        prompt: |
          A ball is dropped from a height of @{h} m. After each bounce, it rises to @{p}% of the height from which it last fell. If this goes on forever, what total distance does it travel, up and down?
        number:
          answer: h + 2 * U
          unit: m
          slips:
            - value: h + U
              why: That adds only the falls. The ball also climbs before every fall except the first.
            - value: 2 * (h + U)
              why: That doubles the first drop too, but the ball never climbs to its starting height.
        verify: 'near(answer, sumOf("h * (p / 100)^x + h * (p / 100)^(x + 1)", 0, 300))'
        steps:
          - title: Decide which heights are traveled twice
            text: |
              The opening drop of @{h} m happens once. Every rebound is traveled twice, up and then down.
          - title: Sum the rebound heights
            text: |
              The first is $@{h} \times @{r} = @{round(h * r, 6)}$ m, and the ratio is @{r}.
              $$\frac{@{round(h * r, 6)}}{1 - @{r}} = @{U}\ \text{m}$$
          - title: Assemble the whole path
            text: |
              Add the drop to the climbs and their matching falls.
              $$@{h} + 2 \times @{U} = @{h + 2 * U}\ \text{m}$$
        takeaway: Set aside any opening term that breaks the pattern before summing a geometric series.
      - id: quotient-of-repeating-decimals
        title: Dividing one repeating decimal by another
        skill: 2
        kind: chain
        variants:
          - {a: 8, b: 3, c: 2}
          - {a: 4, b: 6, c: 5}
          - {a: 7, b: 3, c: 4}
        let:
          N: 9 * a + b
        prompt: |
          What is the exact value of this quotient? Only the digit under each bar repeats.
          $$0.@{a}\overline{@{b}} \div 0.\overline{@{c}}$$
        number:
          answer: N / (10 * c)
          slips:
            - value: (10 * a + b) / (10 * c)
              why: That drops both repeating tails. They change the two numbers by different percentages, so they do not cancel.
            - value: (10 * a + b) / (11 * c)
              why: That repeats both digits of the first number. Only the @{b} repeats.
        verify: 'near(answer * sumOf("c / 10^x", 1, 15), a / 10 + sumOf("b / 10^x", 2, 15))'
        steps:
          - title: Write the divisor as a fraction
            text: |
              It is a geometric series with the first term @{c / 10} and the ratio 0.1.
              $$\frac{@{c / 10}}{1 - 0.1} = \frac{@{c}}{9}$$
          - title: Do the same for the other number
            text: |
              Its series starts at @{b / 100}, after the @{a / 10} that does not repeat.
              $$@{a / 10} + \frac{@{b / 100}}{0.9} = \frac{@{9 * a} + @{b}}{90} = \frac{@{N}}{90}$$
          - title: Divide the fractions
            text: |
              Multiply by the reciprocal of the divisor.
              $$\frac{@{N}}{90} \times \frac{9}{@{c}} = \frac{@{N}}{@{10 * c}} = @{N / (10 * c)}$$
        takeaway: To calculate exactly with repeating decimals, turn them into fractions first.
      - id: series-with-a-false-root
        title: An unknown inside an infinite sum
        skill: 1
        kind: chain
        variants:
          - {k: 6, S: 3, g: 3, b: -6}
          - {k: 5, S: 16, g: 4, b: -20}
          - {k: 3, S: 4, g: 2, b: -6}
        prompt: |
          What real number $x$ satisfies this equation, whose left side is an infinite geometric series?
          $$\frac{x^2}{@{k}} + \frac{x^3}{@{k^2}} + \frac{x^4}{@{k^3}} + \cdots = @{S}$$
        number:
          answer: g
          slips:
            - value: b
              why: That solves the quadratic, but it makes the ratio $@{b / k}$, so the series has no sum.
            - value: S * k / (S + 1)
              why: That uses the ratio, $x/@{k}$, as the first term too. The first term is $x^2/@{k}$.
        verify: 'near(sumOf(f(n) = answer^(n + 1) / k^n, 1, 120), S)'
        steps:
          - title: Sum the series in terms of the unknown
            text: |
              The first term is $x^2/@{k}$ and the ratio is $x/@{k}$. If the sum exists, it is
              $$\frac{x^2/@{k}}{1 - x/@{k}} = \frac{x^2}{@{k} - x}$$
          - title: Set that equal to the total and solve
            text: |
              Multiplying by $@{k} - x$ and collecting terms gives
              $$\begin{aligned} @{poly([1, S, -S * k])} &= 0 \\ @{factor(g)}@{factor(b)} &= 0 \end{aligned}$$
          - title: Test each root for a ratio that is small enough
            text: |
              The root $@{b}$ gives the ratio $@{b / k}$, so the terms never shrink. The root @{g} gives $@{frac(g, k)}$, so only $x = @{g}$ works.
        takeaway: After solving with the sum formula, check that the ratio lies strictly between −1 and 1.
  - id: sum-formulas-and-induction
    title: Sum Formulas and Induction
    cards:
      - title: Three sums in closed form
        text: |
          The sign $\sum$ adds an expression over a range of whole numbers $k$. For $k$ from **1** to $n$,
          $$\begin{aligned} \sum k &= \frac{n(n + 1)}{2} \\ \sum k^2 &= \frac{n(n + 1)(2n + 1)}{6} \\ \sum k^3 &= \left(\frac{n(n + 1)}{2}\right)^2 \end{aligned}$$
          So the first five squares total $5 \times 6 \times 11/6 = 55$. You may split a sum at plus and minus signs and take out constant factors, but a product must be expanded first. If a sum starts late, subtract the missing terms.
      - title: Each case proves the next
        text: |
          **Induction** proves a formula for every positive integer $n$. The **base case** checks $n = 1$. The **inductive step** assumes the formula for some $n = k$ and deduces it for $k + 1$. Both are needed.

          To prove that the first $n$ odd numbers total $n^2$, note that $1 = 1^2$. If the first $k$ total $k^2$, then adding the next one, $2k + 1$, gives
          $$k^2 + 2k + 1 = (k + 1)^2$$
          That is the formula for $k + 1$, so its truth passes from 1 to 2, to 3, and on forever.
    problems:
      - id: cubes-from-the-middle
        title: A sum of cubes that starts late
        skill: 3
        variants:
          - {m: 6, n: 15}
          - {m: 5, n: 12}
          - {m: 11, n: 20}
        let:
          T: n * (n + 1) / 2
          U: m * (m - 1) / 2
        prompt: |
          What is the value of this sum?
          $$@{m}^3 + @{m + 1}^3 + @{m + 2}^3 + \cdots + @{n}^3$$
        number:
          answer: T^2 - U^2
          slips:
            - value: T^2 - U^2 - m^3
              why: That subtracts the first @{m} cubes, which removes $@{m}^3$ too.
            - value: (T - U)^2
              why: That squares the sum of @{m} to @{n}. The shortcut works only for cubes that start from 1.
            - value: T^2
              why: That includes the cubes of 1 to @{m - 1}, which are not in this sum.
        verify: 'answer == sumOf("x^3", m, n)'
        steps:
          - title: Extend the sum back to one
            text: |
              The closed formula covers all the cubes up to $@{n}^3$.
              $$\left(\frac{@{n} \times @{n + 1}}{2}\right)^2 = @{commas(T^2)}$$
          - title: Total the terms that do not belong
            text: |
              They stop at $@{m - 1}^3$, since $@{m}^3$ is wanted.
              $$\left(\frac{@{m - 1} \times @{m}}{2}\right)^2 = @{commas(U^2)}$$
          - title: Take them away
            text: |
              What remains is $@{commas(T^2)} - @{commas(U^2)} = @{commas(T^2 - U^2)}$.
        takeaway: For a sum that starts late, subtract the sum that ends just before its first term.
      - id: goal-of-the-inductive-step
        title: What the inductive step must show
        skill: 4
        prompt: |
          You are proving this formula by induction.
          $$1 + 5 + \cdots + (4n - 3) = n(2n - 1)$$
          You assume it for $n = k$, and write $S = k(2k - 1)$. Which identity completes the inductive step?
        choice:
          pick: '"next"'
          options:
            - id: next
              text: $S + (4k + 1) = (k + 1)(2k + 1)$
              why: It adds the next term and reaches the formula for $k + 1$.
            - id: again
              text: $S + (4k - 3) = (k + 1)(2k + 1)$
              why: That adds the $k$th term a second time. It is already part of $S$.
            - id: term
              text: $S + (4k - 2) = (k + 1)(2k)$
              why: That adds 1 to each expression. It is $k$ that goes up by 1, so $4k$ gains 4 and $2k$ gains 2.
            - id: index
              text: $S + (k + 1) = (k + 1)(2k + 1)$
              why: That adds the position of the next term, not its value.
        run:
          python: |
            for name, a, b, c in [("next", 4, 1, 1), ("again", 4, -3, 1), ("term", 4, -2, 0), ("index", 1, 1, 1)]:
                if all(k * (2 * k - 1) + a * k + b == (k + 1) * (2 * k + c) for k in range(1, 9)): print(name)
        steps:
          - title: Find the term that the longer sum gains
            text: |
              Put $n = k + 1$ into the general term.
              $$4(k + 1) - 3 = 4k + 1$$
          - title: Find the total that the formula predicts
            text: |
              Put $n = k + 1$ into both factors of $n(2n - 1)$, which gives $(k + 1)(2k + 1)$.
          - title: Confirm that the old total and the new term reach it
            text: |
              Adding $4k + 1$ to $S = 2k^2 - k$ gives $2k^2 + 3k + 1$, which does factor as $(k + 1)(2k + 1)$.
        takeaway: In the inductive step, the old total plus the next term must equal the formula at the next integer.
      - id: induction-in-order
        title: Arranging an inductive step
        skill: 4
        kind: chain
        prompt: |
          Let $S_n$ be this sum.
          $$\frac{1}{1 \cdot 2} + \frac{1}{2 \cdot 3} + \cdots + \frac{1}{n(n + 1)}$$
          The formula $S_n = \frac{n}{n + 1}$ has been checked for $n = 1$. Arrange the rest of its proof so that each line follows from the one before.
        order:
          - text: Suppose that $S_k = \frac{k}{k + 1}$.
            why: The step starts from the assumption that one case is true.
          - text: $S_{k+1} = \frac{k}{k + 1} + \frac{1}{(k + 1)(k + 2)}$
            why: The assumption replaces the first $k$ terms, and the next term is added.
          - text: $S_{k+1} = \frac{k(k + 2) + 1}{(k + 1)(k + 2)}$
            why: The two fractions are put over a common denominator.
          - text: $S_{k+1} = \frac{(k + 1)^2}{(k + 1)(k + 2)}$
            why: The combined numerator is $k^2 + 2k + 1$, a perfect square.
          - text: $S_{k+1} = \frac{k + 1}{k + 2}$
            why: Once the numerator is factored, one copy of $k + 1$ cancels.
          - text: The formula holds for every $n \ge 1$.
            why: This needs both the base case and the completed step.
        verify: 'near(sumOf("1 / (x * (x + 1))", 1, 9), 9 / 10) and sameFn("x / (x + 1) + 1 / ((x + 1) * (x + 2))", "(x + 1) / (x + 2)", 1, 9)'
        steps:
          - title: Build the longer sum from the assumed one
            text: |
              The sum $S_{k+1}$ is $S_k$ and one more term. By the assumption, that is
              $$\frac{k}{k + 1} + \frac{1}{(k + 1)(k + 2)}$$
          - title: Combine the fractions and factor
            text: |
              Multiply the first fraction above and below by $k + 2$. The numerator of the total is
              $$k(k + 2) + 1 = (k + 1)^2$$
          - title: Cancel and recognize the next case
            text: |
              What remains is $\frac{k + 1}{k + 2}$, the formula for $n = k + 1$. It holds for 1 and passes to each next integer, so it holds for them all.
        takeaway: Work from the assumption toward the next case, and never start from the line that you are trying to prove.
      - id: stack-of-oranges
        title: Oranges in a rectangular stack
        skill: 3
        kind: chain
        variants:
          - {n: 12, d: 3}
          - {n: 10, d: 4}
          - {n: 15, d: 2}
        let:
          Q: n * (n + 1) * (2 * n + 1) / 6
          T: n * (n + 1) / 2
        prompt: |
          Oranges are stacked in rectangular layers. The bottom layer is @{n} by @{n + d}. Each layer is one orange shorter in both directions than the one below, up to a single row on top. How many oranges are there?
        number:
          answer: Q + d * T
          slips:
            - value: Q + d * n
              why: That adds just @{d} oranges to each square layer. A layer of width $k$ has @{d} extra rows of $k$.
            - value: T * (T + d * n)
              why: That multiplies the sum of the widths by the sum of the lengths. A sum of products is not the product of the sums.
            - value: T^2 + d * T
              why: That squares the sum of 1 to @{n}, which totals the cubes and not the squares.
        verify: 'answer == sumOf("(n - x) * (n + d - x)", 0, n - 1)'
        steps:
          - title: Describe a general layer, counting from the top
            text: |
              The length always exceeds the width by @{d}. So for $k$ from 1 to @{n}, layer $k$ holds
              $$k(k + @{d}) = k^2 + @{d}k$$
          - title: Sum each power separately
            text: |
              Use $n = @{n}$ in the formulas for the squares and for the whole numbers.
              $$\frac{@{n} \times @{n + 1} \times @{2 * n + 1}}{6} = @{Q}$$
              $$\frac{@{n} \times @{n + 1}}{2} = @{T}$$
          - title: Recombine with the coefficient
            text: |
              The stack holds $@{Q} + @{d} \times @{T} = @{Q + d * T}$ oranges.
        takeaway: Expand the general term into powers, and then sum each power with its own formula.
      - id: step-without-a-base
        title: Testing a proposed formula
        skill: 4
        kind: chain
        prompt: |
          A student tries to prove this claim for all $n \ge 1$ by induction.
          $$2 + 4 + \cdots + 2n = (n - 1)(n + 2)$$
          Which parts of the proof can be carried out correctly?
        choice:
          pick: '"step"'
          options:
            - id: step
              text: Only the inductive step
              why: Both sides gain the same amount, but they start out unequal.
            - id: base
              text: Only the base case
              why: At $n = 1$, the left side is 2, but the factor $n - 1$ makes the right side 0.
            - id: both
              text: Both of the parts
              why: That would make the claim true, but at $n = 1$ its two sides are 2 and 0.
            - id: neither
              text: Neither of the parts
              why: A false claim can still have a valid step. The step says only that if one case held, the next would too.
        run:
          python: |
            def f(n): return (n - 1) * (n + 2)
            base, step = f(1) == 2, all(f(k) + 2 * (k + 1) == f(k + 1) for k in range(1, 30))
            print([["neither", "step"], ["base", "both"]][base][step])
        steps:
          - title: Try the smallest case
            text: |
              For $n = 1$, the left side is 2 and the right side is $0 \times 3 = 0$. The base case fails.
          - title: Try the step on its own terms
            text: |
              Suppose that the first $k$ terms total $(k - 1)(k + 2)$, which is $k^2 + k - 2$. Adding $2k + 2$ gives
              $$k^2 + 3k = k(k + 3)$$
              That is exactly the claim for $n = k + 1$, so the step is valid.
          - title: Explain how both can be so
            text: |
              The step shows only that the two sides grow equally. The right side starts 2 too low, so it stays 2 too low forever.
        takeaway: An inductive step passes an error along as faithfully as a truth, so the base case cannot be skipped.
  - id: binomial-expansions
    title: Binomial Expansions
    cards:
      - title: Coefficients from Pascal's triangle
        text: |
          Each inner entry of **Pascal's triangle** is the sum of the two above it.

          ```
              1
             1 1
            1 2 1
           1 3 3 1
          1 4 6 4 1
          ```

          The row that begins $1, n$ gives the coefficients of $(a + b)^n$. From term to term, the power of $a$ falls and that of $b$ rises.
          $$a^3 + 3a^2b + 3ab^2 + b^3$$
          That is $(a + b)^3$. Taking $a = x$ and $b = -2$ gives $x^3 - 6x^2 + 12x - 8$.
      - title: Jump straight to one term
        text: |
          The **binomial theorem** says that the term of $(a + b)^n$ with $k$ copies of $b$ is
          $$\binom{n}{k}a^{n-k}b^k$$
          The coefficient counts the ways to choose which $k$ factors supply a $b$.
          $$\binom{n}{k} = \frac{n!}{k!\,(n - k)!}$$
          For the $x^8$ term of $(x + 3)^{10}$, we need $k = 2$. Its coefficient is $\binom{10}{2} \times 3^2 = 405$. Any sign or number inside $a$ or $b$ is raised to the power too.
    problems:
      - id: expand-a-cube
        title: The cube of a binomial
        skill: 5
        variants:
          - {a: 2, b: 3}
          - {a: 3, b: 2}
          - {a: 2, b: 5}
        prompt: |
          What is the expansion of $(@{a}x - @{b})^3$?
        choice:
          show: $@{poly(it)}$
          right: {value: '[a^3, -3 * a^2 * b, 3 * a * b^2, -b^3]'}
          wrong:
            - value: '[a^3, -a^2 * b, a * b^2, -b^3]'
              why: That has the right powers, but leaves out the two 3s from Pascal's triangle.
            - value: '[a, -3 * a * b, 3 * a * b^2, -b^3]'
              why: That raises only $x$ to each power. The @{a} must be raised with it.
            - value: '[a^3, -3 * a^2 * b, -3 * a * b^2, -b^3]'
              why: That makes every later term negative, but the square of $-@{b}$ is positive.
        verify: 'dot(answer, [343, 49, 7, 1]) == (7 * a - b)^3'
        steps:
          - title: Choose the row and name the two parts
            text: |
              A cube uses the coefficients 1, 3, 3, 1. The parts are $@{a}x$ and $-@{b}$, with the sign included.
          - title: Trade one power at a time
            text: |
              Raise each whole part to its power.
              $$\begin{aligned} (@{a}x)^3 &= @{a^3}x^3 \\ 3(@{a}x)^2(-@{b}) &= -@{3 * a^2 * b}x^2 \\ 3(@{a}x)(-@{b})^2 &= @{3 * a * b^2}x \\ (-@{b})^3 &= -@{b^3} \end{aligned}$$
          - title: Check with an easy input
            text: |
              At $x = 1$, the original is $@{a - b}^3 = @{(a - b)^3}$. The four terms agree.
              $$@{a^3} - @{3 * a^2 * b} + @{3 * a * b^2} - @{b^3} = @{(a - b)^3}$$
        takeaway: Put each part of a binomial in brackets, with its sign and coefficient, before raising it to a power.
      - id: one-coefficient
        title: One coefficient of a high power
        skill: 6
        variants:
          - {n: 8, b: 2, k: 3}
          - {n: 7, b: 3, k: 3}
          - {n: 9, b: 2, k: 5}
        let:
          C: combinations(n, k)
        prompt: |
          What is the coefficient of $x^@{n - k}$ in the expansion of $(x - @{b})^@{n}$?
        number:
          answer: C * (-b)^k
          slips:
            - value: C * b^k
              why: That drops the minus sign. An odd power of $-@{b}$ is negative.
            - value: C * (-b)^(n - k)
              why: That gives $-@{b}$ the same exponent as $x$. The two exponents must add up to @{n}.
            - value: C
              why: That is only the binomial coefficient. The power of $-@{b}$ multiplies it.
        run:
          python: |
            c = [1]
            for _ in range(@{n}): c = [u - @{b} * v for u, v in zip([0] + c, c + [0])]
            print(c[@{n - k}])
        steps:
          - title: Share the factors between the two parts
            text: |
              Of the @{n} factors, @{n - k} must supply an $x$. The other @{k} each supply $-@{b}$.
          - title: Count the ways to make that choice
            text: |
              Each way gives the same product.
              $$\binom{@{n}}{@{k}} = \frac{@{n}!}{@{k}! \times @{n - k}!} = @{C}$$
          - title: Multiply by the power of the constant
            text: |
              The exponent is odd, so the sign survives.
              $$@{C} \times (-@{b})^@{k} = @{C * (-b)^k}$$
        takeaway: In every term of a binomial expansion, the two exponents add up to the original power.
      - id: conjugate-powers
        title: Adding two conjugate powers
        skill: 5
        kind: chain
        variants:
          - {a: 2, m: 3}
          - {a: 3, m: 2}
          - {a: 2, m: 5}
        let:
          H: a^4 + 6 * a^2 * m + m^2
        prompt: |
          This expression equals a whole number. Expand it to find that number.
          $$(@{a} + \sqrt{@{m}})^4 + (@{a} - \sqrt{@{m}})^4$$
        number:
          answer: 2 * H
          slips:
            - value: 2 * (a^4 + m^2)
              why: That cancels all the middle terms. The one with the square of the root is positive in both expansions.
            - value: H
              why: That counts the surviving terms once, but both expansions contain them.
            - value: 2 * a^4
              why: That cancels every term with a root in it. Only the odd powers of the root change sign.
        verify: near(answer, (a + sqrt(m))^4 + (a - sqrt(m))^4)
        steps:
          - title: Compare the two expansions term by term
            text: |
              Both use the row 1, 4, 6, 4, 1. The terms with an odd power of $\sqrt{@{m}}$ have opposite signs in the two, so they cancel.
          - title: Evaluate the terms with even powers of the root
            text: |
              These have the coefficients 1, 6 and 1, and the root's square is @{m}.
              $$@{a}^4 + 6 \times @{a}^2 \times @{m} + @{m}^2 = @{H}$$
          - title: Count both expansions
            text: |
              Each contributes that amount, so the total is $2 \times @{H} = @{2 * H}$.
        takeaway: Adding the same power of a sum and of a difference cancels the odd terms and doubles the even ones.
      - id: constant-term
        title: The term with no variable
        skill: 6
        kind: chain
        variants:
          - {p: 2, c: 2, n: 6}
          - {p: 3, c: 2, n: 8}
          - {p: 2, c: 3, n: 6}
        let:
          k: p * n / (p + 1)
          C: combinations(n, k)
        prompt: |
          What is the constant term in the expansion of this power?
          $$\left(x^@{p} - \frac{@{c}}{x}\right)^@{n}$$
        number:
          answer: C * (-c)^k
          slips:
            - value: combinations(n, n / 2) * (-c)^(n / 2)
              why: That takes the middle term, but one copy of $x^@{p}$ needs @{p} copies of $1/x$ to cancel it.
            - value: C * (-c)^(n - k)
              why: That raises $-@{c}$ to the exponent that belongs to $x^@{p}$.
            - value: -C * c^k
              why: That keeps the minus sign outside the power. An even power of $-@{c}$ is positive.
        run:
          python: |
            from itertools import product
            print(sum((-@{c}) ** pick.count(-1) for pick in product((@{p}, -1), repeat=@{n}) if sum(pick) == 0))
        steps:
          - title: Write the general term
            text: |
              Let $k$ of the factors supply the fraction.
              $$\binom{@{n}}{k}\left(x^@{p}\right)^{@{n} - k}\left(-\frac{@{c}}{x}\right)^k$$
          - title: Make the total exponent zero
            text: |
              The power of $x$ is $@{p}(@{n} - k) - k$, or $@{p * n} - @{p + 1}k$. That is 0 when $k = @{k}$.
          - title: Evaluate the numbers in that term
            text: |
              The powers of $x$ have canceled, leaving
              $$\binom{@{n}}{@{k}}(-@{c})^@{k} = @{C} \times @{c^k} = @{C * c^k}$$
        takeaway: When both parts contain the variable, write its exponent in the general term and solve for the term that you need.
      - id: coefficient-in-a-product
        title: A coefficient in a product
        skill: 6
        kind: chain
        variants:
          - {a: 3, b: 2, n: 6}
          - {a: 2, b: 3, n: 5}
          - {a: 4, b: 2, n: 7}
        let:
          P: combinations(n, 3) * b^3
          Q: combinations(n, 2) * b^2
        prompt: |
          What is the coefficient of $x^3$ when this product is multiplied out?
          $$(@{a} - x)(1 + @{b}x)^@{n}$$
        number:
          answer: a * P - Q
          slips:
            - value: a * P
              why: That uses only the @{a}. The $-x$ also makes a cube when it multiplies the $x^2$ term.
            - value: a * P + Q
              why: That adds the second contribution, but it comes from $-x$ and is negative.
            - value: (a - 1) * P
              why: That pairs both parts of the first factor with the $x^3$ term. With $-x$, that gives a fourth power.
        run:
          python: |
            c = [@{a}, -1]
            for _ in range(@{n}): c = [@{b} * u + v for u, v in zip([0] + c, c + [0])]
            print(c[3])
        steps:
          - title: List the ways in which the wanted power can arise
            text: |
              The @{a} can multiply the $x^3$ term of the power, or the $-x$ can multiply its $x^2$ term. No other terms matter.
          - title: Find just those two coefficients
            text: |
              They take three copies and two copies of $@{b}x$.
              $$\binom{@{n}}{3} \times @{b}^3 = @{combinations(n, 3)} \times @{b^3} = @{P}$$
              $$\binom{@{n}}{2} \times @{b}^2 = @{combinations(n, 2)} \times @{b^2} = @{Q}$$
          - title: Weight each by its partner and add
            text: |
              The partners have the coefficients @{a} and $-1$.
              $$@{a} \times @{P} - @{Q} = @{a * P - Q}$$
        takeaway: For one coefficient of a product, add up every pair of terms whose exponents reach the power that you want.
