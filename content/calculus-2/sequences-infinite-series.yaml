skills:
  - Find the limit of a sequence given by a formula
  - Show that a recursive sequence converges and find its limit
  - Get the terms and the sum of a series from its partial sums
  - Sum a geometric series from any starting index
  - Sum a telescoping series
  - Use the divergence test and know its limits
lessons:
  - id: limits-of-sequences
    title: Limits of Sequences
    cards:
      - title: Borrow the tools for functions
        text: |
          A sequence **converges** if its terms approach one number as $n \to \infty$. The tools for limits of functions all carry over.

          - In a quotient, keep the dominant terms. Exponentials beat powers, and powers beat logarithms.
          - In a difference of roots, multiply and divide by their sum.
          - With $n$ in both base and exponent, take logarithms.

          For $a_n = (1 + c/n)^n$, we get $\ln a_n = n\ln(1 + c/n)$. L'Hospital's rule shows that this approaches $c$, so
          $$\left(1 + \frac{c}{n}\right)^n \to e^c$$
      - title: Monotonic and bounded means convergent
        text: |
          A sequence that only rises and has a ceiling must converge. So must one that only falls and has a floor. For a recursive sequence, prove these facts by induction: show that each step passes them on to the next.

          Let $a_1 = 0$ and $a_{n+1} = 2 + a_n/3$, so that $a_1 < a_2 < 3$. If $a_k < a_{k+1} < 3$, then dividing by 3 and adding 2 gives $a_{k+1} < a_{k+2} < 3$. So there is a limit $L$. Both sides of the rule approach it, so $L = 2 + L/3$ and $L = 3$.
        figures:
          - alt: The terms 0, 2, 2.67, 2.89, 2.96 and 2.99 rise toward a dashed line at 3.
            plot: |
              x 0..7 "n" step=1
              y 0..4 "a_n" step=1
              axes height=120
              hline 3
              scatter 1,0 2,2 3,2.667 4,2.889 5,2.963 6,2.988
    problems:
      - id: four-sequence-limits
        title: Four sequences and their limits
        skill: 1
        variants:
          - {k: 3}
          - {k: 5}
        prompt: |
          Match each sequence to its behavior as $n \to \infty$.
        match:
          - left: $\dfrac{@{k}n + \ln n}{n + @{k}}$
            right: Approaches @{k}
            why: The logarithm and the constant are negligible beside $n$.
          - left: $\dfrac{n^@{k}}{@{k}^n}$
            right: Approaches 0
            why: An exponential with a base above 1 outgrows every power.
          - left: $(@{k}n)^{1/n}$
            right: Approaches 1
            why: Its logarithm, $\ln(@{k}n)/n$, approaches 0.
          - left: $\dfrac{(-1)^n n}{n + @{k}}$
            right: Has no limit
            why: Its even terms approach 1 and its odd terms approach $-1$.
        steps:
          - title: Compare rates of growth in the quotients
            text: |
              The exponential $@{k}^n$ beats the power $n^@{k}$, so that quotient approaches 0. In the one with the logarithm, divide through by $n$.
              $$\frac{@{k} + (\ln n)/n}{1 + @{k}/n} \to @{k}$$
          - title: Take the logarithm of the nth root
            text: |
              Its base grows while its exponent shrinks, so neither can be judged alone.
              $$\ln a_n = \frac{\ln(@{k}n)}{n} \to 0$$
              So $a_n \to e^0 = 1$.
          - title: Separate the sign from the size
            text: |
              The size $n/(n + @{k})$ approaches 1. With alternating signs, the terms keep jumping between about 1 and about $-1$, and never settle.
        takeaway: A sequence with alternating signs converges only if its sizes approach zero.
      - id: difference-of-roots
        title: A difference of two large roots
        skill: 1
        variants:
          - {a: 9, b: 2}
          - {a: 7, b: 4}
          - {a: 3, b: 11}
        prompt: |
          Find the limit of the sequence
          $$a_n = \sqrt{n^2 + @{a}n} - \sqrt{n^2 + @{b}n}$$
        number:
          answer: (a - b) / 2
          slips:
            - value: '0'
              why: That replaces both roots by $n$. When the dominant terms cancel, the smaller ones decide the limit.
            - value: a - b
              why: That takes the sum of the roots to be about $n$. Each of the two roots is about $n$.
        verify: 'near(answer, sqrt(1e12 + a*1e6) - sqrt(1e12 + b*1e6), 1e-4)'
        steps:
          - title: Turn the difference into a quotient
            text: |
              The form $\infty - \infty$ decides nothing. Multiply and divide by the sum of the roots, so that the $n^2$ terms cancel on top.
              $$\frac{@{a - b}n}{\sqrt{n^2 + @{a}n} + \sqrt{n^2 + @{b}n}}$$
          - title: Divide the top and bottom by n
            text: |
              Under a root, that means dividing by $n^2$.
              $$\frac{@{a - b}}{\sqrt{1 + @{a}/n} + \sqrt{1 + @{b}/n}}$$
          - title: Let the small fractions vanish
            text: |
              Each root now approaches 1.
              $$\frac{@{a - b}}{1 + 1} = @{(a - b) / 2}$$
        takeaway: Keeping only the dominant terms fails in a difference where those terms cancel.
      - id: nested-root-induction
        title: Proving that a recursion converges
        skill: 2
        variants:
          - {c: 6, L: 3}
          - {c: 12, L: 4}
        prompt: |
          Let $a_1 = 1$ and $a_{n+1} = \sqrt{@{c} + a_n}$, so that $a_1 < a_2 < @{L}$. Order these lines to complete a proof by induction that the sequence converges.
        order:
          - text: $a_k < a_{k+1} < @{L}$
            why: This is the induction hypothesis, already known for $k = 1$.
          - text: $@{c} + a_k < @{c} + a_{k+1} < @{L^2}$
            why: This adds @{c} to each part of the hypothesis.
          - text: $a_{k+1} < a_{k+2} < @{L}$
            why: Square roots keep the order, and they turn each sum into the next term.
          - text: The whole sequence rises and stays below @{L}
            why: The claim passes from each index to the next, so it holds for all of them.
          - text: The sequence has a limit
            why: An increasing sequence with an upper bound converges.
        steps:
          - title: Assume the claim at one index
            text: |
              The single statement $a_k < a_{k+1} < @{L}$ holds both things we need, rising and being bounded. It is true for $k = 1$.
          - title: Apply the rule to every part
            text: |
              Adding @{c} and taking square roots both keep inequalities between positive numbers.
              $$\sqrt{@{c} + a_k} < \sqrt{@{c} + a_{k+1}} < @{L}$$
              This says $a_{k+1} < a_{k+2} < @{L}$, the same claim one index later.
          - title: Draw the conclusion for the whole sequence
            text: |
              By induction, it is increasing and bounded above, so it has a limit. That limit is the positive solution of $L^2 = @{c} + L$, which is @{L}.
        takeaway: A rule given by an increasing function passes inequalities from one pair of terms to the next.
      - id: base-near-one
        title: A base near one with a growing exponent
        skill: 1
        kind: chain
        variants:
          - {a: 5, b: 2, k: 2}
          - {a: 1, b: 3, k: 4}
          - {a: 7, b: 3, k: 3}
        prompt: |
          What is the limit of this sequence?
          $$a_n = \left(\frac{n + @{a}}{n + @{b}}\right)^{@{k}n}$$
        choice:
          show: '$e^{@{it}}$'
          right: {value: k * (a - b)}
          wrong:
            - value: '0'
              text: $1$
              why: That lets the base reach 1 before the exponent grows. The two change together.
            - value: a - b
              why: That is the limit with the exponent $n$. The factor @{k} raises it to a further power.
            - value: k * a
              why: That drops the @{b} from the denominator as negligible, but it matters just as the @{a} does.
        verify: 'near(answer, k*1e6*log((1e6 + a)/(1e6 + b)), 1e-4)'
        steps:
          - title: Rewrite the base to show how it nears 1
            text: |
              The form $1^\infty$ is indeterminate. Divide the top and bottom by $n$.
              $$\frac{n + @{a}}{n + @{b}} = \frac{1 + @{a}/n}{1 + @{b}/n}$$
          - title: Raise the top and bottom to the nth power
            text: |
              Each has the form $(1 + c/n)^n$, which approaches $e^c$.
              $$\frac{(1 + @{a}/n)^n}{(1 + @{b}/n)^n} \to \frac{e^{@{a}}}{e^{@{b}}} = e^{@{a - b}}$$
          - title: Apply the rest of the exponent
            text: |
              The sequence is that quotient to the power @{k}.
              $$\left(e^{@{a - b}}\right)^@{k} = e^{@{k * (a - b)}}$$
        takeaway: A difference of size $1/n$ in a base still counts when the exponent is of size $n$.
      - id: two-fixed-points
        title: A recursion with two candidates
        skill: 2
        kind: chain
        variants:
          - {p: 1, q: 4, s: 3}
          - {p: 2, q: 8, s: 7}
          - {p: 3, q: 7, s: 6}
        prompt: |
          A sequence has $a_1 = @{s}$ and
          $$a_{n+1} = \frac{a_n^2 + @{p * q}}{@{p + q}}$$
          What is its limit?
        choice:
          show: '$@{frac(it)}$'
          right: {value: p}
          wrong:
            - value: q
              why: That solves the limit equation and is nearer to $a_1$, but the terms move away from it.
            - value: p * q / (p + q)
              why: That assumes $a_n^2$ fades to 0 because the terms decrease. They never fall below @{p}.
            - value: Infinity
              text: $\infty$
              why: The squaring would win from a start above @{q}. From @{s}, the terms decrease.
        verify: 'abs(answer - iterate(f(u) = (u^2 + p*q)/(p + q), s, 200)) < 1e-6'
        steps:
          - title: Find the only possible limits
            text: |
              If there is a finite limit $L$, it satisfies $@{p + q}L = L^2 + @{p * q}$.
              $$(L - @{p})(L - @{q}) = 0$$
              This cannot tell us which root, or whether there is a limit at all.
          - title: Trap the terms
            text: |
              For positive inputs the rule is increasing, and it leaves @{p} and @{q} unchanged. So it sends a number between them to another between them. Since $a_1 = @{s}$, every term is in that range.
          - title: Find which way they move
            text: |
              The change in one step factors in the same way.
              $$a_{n+1} - a_n = \frac{(a_n - @{p})(a_n - @{q})}{@{p + q}}$$
              This is negative between the roots. The sequence decreases and is bounded below, so it converges, and only @{p} lies in that direction.
        takeaway: The equation $L = f(L)$ only lists candidates, and the direction of the terms picks among them.
  - id: partial-sums-and-geometric-series
    title: Partial Sums and Geometric Series
    cards:
      - title: Two sequences in every series
        text: |
          A series has its **terms** $a_n$ and its **partial sums** $S_n = a_1 + \cdots + a_n$. Its sum is the limit of $S_n$. Going the other way, $a_1 = S_1$, and for $n \ge 2$,
          $$a_n = S_n - S_{n-1}$$
          Suppose $S_n = 5 - 3/n$. The sum of the series is 5, its first term is $S_1 = 2$, and its third term is $S_3 - S_2 = 4 - 3.5 = 0.5$.
      - title: A constant ratio
        text: |
          In a **geometric** series, each term is $r$ times the one before. If the first term is $a \ne 0$, subtracting $rS_n$ from $S_n$ leaves only $a - ar^n$. So the series converges exactly when $|r| < 1$, and then
          $$S = \frac{a}{1 - r}$$
          Here $a$ is the first term actually present, wherever the index starts. For $\sum_{n=3}^{\infty} 40/2^n$, it is $40/8 = 5$. With $r = \tfrac12$, the sum is 10.
    problems:
      - id: term-from-partial-sums
        title: One term from the partial sums
        skill: 3
        variants:
          - {A: 3, m: 4}
          - {A: 2, m: 5}
          - {A: 4, m: 6}
        let:
          U: A - m / 2^m
          W: A - (m - 1) / 2^(m - 1)
        prompt: |
          The first $n$ terms of the series $a_1 + a_2 + \cdots$ add up to
          $$S_n = @{A} - \frac{n}{2^n}$$
          What is $a_@{m}$?
        choice:
          show: '$@{frac(it)}$'
          right: {value: (m - 2) / 2^m}
          wrong:
            - value: U
              why: That is $S_@{m}$, the total of the first @{m} terms.
            - value: (m - 1) / 2^(m + 1)
              why: That is $S_@{m + 1} - S_@{m}$, which is the next term.
            - value: -m / 2^m
              why: That reads the varying part of $S_n$ as the term. It is how far $S_@{m}$ is from the full sum.
        verify: 'near(A - 0.5 + sumOf(f(j) = (j - 2)/2^j, 2, m - 1) + answer, A - m/2^m)'
        steps:
          - title: Find two totals that differ by that term
            text: |
              The sum of @{m} terms is the sum of @{m - 1} terms with $a_@{m}$ added on.
              $$a_@{m} = S_@{m} - S_@{m - 1}$$
          - title: Evaluate both partial sums
            text: |
              The index changes in the numerator and in the exponent.
              $$S_@{m} = @{A} - \frac{@{m}}{@{2^m}}, \quad S_@{m - 1} = @{A} - \frac{@{m - 1}}{@{2^(m - 1)}}$$
          - title: Subtract them
            text: |
              The constant @{A}, which is the sum of the whole series, cancels.
              $$a_@{m} = \frac{@{m - 1}}{@{2^(m - 1)}} - \frac{@{m}}{@{2^m}} = @{frac(U - W)}$$
        takeaway: A term is the change in the running total.
      - id: two-geometric-parts
        title: A sum of two powers over a third
        skill: 4
        variants:
          - {a: 2, b: 3, c: 6}
          - {a: 3, b: 2, c: 4}
          - {a: 2, b: 4, c: 5}
        let:
          P: a^2 / (c * (c - a))
          Q: b / (c * (c - b))
        prompt: |
          What is the sum of this series?
          $$\sum_{n=2}^{\infty} \frac{@{a}^n + @{b}^{n-1}}{@{c}^n}$$
        choice:
          show: '$@{frac(it)}$'
          right: {value: P + Q}
          wrong:
            - value: a / (c - a) + 1 / (c - b)
              why: That includes the term for $n = 1$.
            - value: P + b * Q
              why: That reads $@{b}^{n-1}$ as $@{b}^n$, which makes that part @{b} times too large.
            - value: c / (c - a) + c / (c - b)
              why: That uses $1/(1 - r)$ for each part, which is right only when the first term is 1.
        verify: 'near(answer, sumOf(f(j) = (a^j + b^(j - 1))/c^j, 2, 200))'
        steps:
          - title: Split the series into parts with constant ratios
            text: |
              The whole series is not geometric, but each part of the numerator gives one that is. Their ratios are $@{frac(a, c)}$ and $@{frac(b, c)}$, so both converge.
          - title: Sum each part from its own first term
            text: |
              At $n = 2$, the parts are $@{a^2}/@{c^2}$ and $@{b}/@{c^2}$.
              $$\frac{@{a^2}}{@{c^2}} \div \left(1 - @{frac(a, c)}\right) = @{frac(P)}$$
              $$\frac{@{b}}{@{c^2}} \div \left(1 - @{frac(b, c)}\right) = @{frac(Q)}$$
          - title: Add the two sums
            text: |
              Convergent series may be added term by term.
              $$@{frac(P)} + @{frac(Q)} = @{frac(P + Q)}$$
        takeaway: A shifted exponent changes a geometric series' first term but not its ratio.
      - id: bouncing-ball
        title: The path of a bouncing ball
        skill: 4
        kind: chain
        variants:
          - {h: 5, r: 0.6}
          - {h: 2, r: 0.75}
          - {h: 3, r: 0.8}
        let:
          U: round(h * r / (1 - r), 6)
        prompt: |
          A ball is dropped from @{h} m. After each bounce it rises straight up to @{pct(r)} of the height it just fell from. In this model it bounces infinitely often. What total distance does it travel?
        number:
          answer: h + 2 * U
          unit: m
          slips:
            - value: h + U
              why: That counts only the falls. The ball also rises after every bounce.
            - value: 2 * h + 2 * U
              why: That doubles the first drop too, but the ball never rose to its starting height.
        verify: 'near(answer, iterate(f(s) = [s[1]*r, s[2] + s[1] + s[1]*r], [h, 0], 150)[2])'
        steps:
          - title: Separate the part that breaks the pattern
            text: |
              The first @{h} m is traveled once, downward. Every later height is traveled twice, up and then down.
          - title: Sum the heights of the rebounds
            text: |
              They are geometric with ratio @{r}, starting at $@{r} \times @{h} = @{round(h * r, 6)}$ m.
              $$\frac{@{round(h * r, 6)}}{1 - @{r}} = @{U}\ \text{m}$$
          - title: Assemble the whole path
            text: |
              Double the rebounds, and add the drop.
              $$@{h} + 2(@{U}) = @{h + 2 * U}\ \text{m}$$
        takeaway: Set aside any opening term that does not fit the pattern before using the geometric formula.
      - id: ratio-from-sum
        title: The ratio that gives a sum
        skill: 4
        kind: chain
        variants:
          - {m: 2}
          - {m: 3}
          - {m: 4}
        let:
          S: m^2 / (m + 1)
        prompt: |
          What are all real values of $x$ that satisfy this equation?
          $$\sum_{n=2}^{\infty} x^n = @{frac(S)}$$
        choice:
          show: '$@{frac(it)}$ only'
          right: {value: m / (m + 1)}
          wrong:
            - value: -m
              text: $@{frac(m, m + 1)}$ and $-@{m}$
              why: Both solve the quadratic, but at $x = -@{m}$ the series diverges and has no sum.
            - value: S / (1 + S)
              why: That takes the first term to be $x$. The series starts at $x^2$.
            - value: 1 - 1 / S
              why: That uses $1/(1 - x)$, which is the sum from $n = 0$.
        verify: 'near(sumOf(f(j) = answer^j, 2, 150), m^2/(m + 1))'
        steps:
          - title: Sum the series in terms of x
            text: |
              Its first term is $x^2$ and its ratio is $x$. Provided that $|x| < 1$,
              $$\frac{x^2}{1 - x} = @{frac(S)}$$
          - title: Solve the resulting quadratic
            text: |
              Cross-multiply, collect the terms and factor.
              $$\begin{aligned} @{m + 1}x^2 + @{m^2}x - @{m^2} &= 0 \\ (@{m + 1}x - @{m})(x + @{m}) &= 0 \end{aligned}$$
          - title: Test each root in the series
            text: |
              At $x = -@{m}$ the terms grow, so the formula for the sum never applied. Only $x = @{frac(m, m + 1)}$ has a size below 1.
        takeaway: The geometric formula gives a number even when the series diverges, so always check that $|r| < 1$.
      - id: odd-terms-only
        title: Adding every other term
        skill: 3
        kind: chain
        variants:
          - {A: 10, B: 6}
          - {A: 9, B: 12}
          - {A: 20, B: 18}
        prompt: |
          For every $n \ge 1$, the series $a_1 + a_2 + \cdots$ has the partial sum
          $$S_n = @{A} - \frac{@{B}}{2^n}$$
          Find $a_1 + a_3 + a_5 + \cdots$.
        number:
          answer: A - B / 3
          slips:
            - value: 2 * B / 3
              why: That uses $a_n = @{B}/2^n$ for $n = 1$ too. The first term is $S_1$, which does not fit that pattern.
            - value: A / 2
              why: That takes half of the whole sum, but the odd and even terms are not equal in size.
        verify: 'S(j) = A - B/2^j; near(answer, A - sumOf(f(j) = S(2*j) - S(2*j - 1), 1, 30))'
        steps:
          - title: Recover the general term
            text: |
              For $n \ge 2$, subtract $S_{n-1}$ from $S_n$.
              $$a_n = \frac{@{B}}{2^{n-1}} - \frac{@{B}}{2^n} = \frac{@{B}}{2^n}$$
          - title: Find the first term separately
            text: |
              There is no earlier partial sum to subtract, so $a_1 = S_1 = @{A - B / 2}$. The general formula would wrongly give @{B / 2}.
          - title: Sum the later odd terms
            text: |
              They start at $a_3 = @{B / 8}$, and skipping a term makes the ratio $\tfrac14$.
              $$@{A - B / 2} + \frac{@{B / 8}}{1 - 0.25} = @{A - B / 3}$$
        takeaway: The formula $S_n - S_{n-1}$ starts at $n = 2$, so check the first term by itself.
  - id: telescoping-and-divergence
    title: Telescoping and the Divergence Test
    cards:
      - title: A sum that collapses
        text: |
          If each term is a difference $b_n - b_{n+1}$, the middle of a partial sum cancels, leaving $b_1 - b_{N+1}$. Partial fractions or the laws of logarithms often reveal such a difference.
          $$\frac{1}{n(n + 1)} = \frac{1}{n} - \frac{1}{n + 1}$$
          The first $N$ of these add up to $1 - 1/(N + 1)$, so the series has the sum 1. Always write the leftover piece and take its limit, because it need not be zero.
      - title: A test that can only say no
        text: |
          If a series converges, $S_n$ and $S_{n-1}$ approach the same number, so their difference $a_n$ approaches 0. Turned around, this is the **divergence test**: if the terms do not approach 0, the series diverges. For example, $\sum n/(2n + 1)$ diverges, because its terms approach $\tfrac12$.

          The test never proves convergence. The terms of the harmonic series $\sum 1/n$ approach 0, and yet its partial sums grow without bound.
    problems:
      - id: settled-by-divergence-test
        title: Where the divergence test works
        skill: 6
        variants:
          - {k: 2}
          - {k: 3}
        prompt: |
          The divergence test, by itself, proves that one of these series diverges. Which one?
        choice:
          right: $\sum \cos(@{k}/n)$
          wrong:
            - text: $\sum \sin(@{k}/n)$
              why: These terms approach $\sin 0 = 0$, so the test is silent.
            - text: $\sum @{k}/\sqrt{n}$
              why: This series does diverge, but its terms approach 0, so proving that takes another test.
            - text: $\sum (\ln n)^@{k}/n$
              why: The numerator grows, but $n$ outgrows every power of $\ln n$, so the terms approach 0.
        steps:
          - title: Recall what the test looks at
            text: |
              It uses only the limit of the terms, and it gives a verdict only when that limit is not 0.
          - title: Set aside the terms that fade away
            text: |
              As $n$ grows, $\sin(@{k}/n)$ and $@{k}/\sqrt{n}$ approach 0. So does $(\ln n)^@{k}/n$, since powers beat logarithms. The test says nothing about those series.
          - title: Examine the remaining series
            text: |
              The cosine is continuous, and its input approaches 0.
              $$\cos(@{k}/n) \to \cos 0 = 1$$
              Adding nearly 1 again and again cannot give a finite sum.
        takeaway: A series can diverge without the divergence test being able to show it.
      - id: consecutive-linear-factors
        title: A series with two linear factors
        skill: 5
        variants:
          - {d: 3, c: 1, k: 12}
          - {d: 4, c: 3, k: 60}
          - {d: 5, c: 2, k: 30}
        prompt: |
          Find the sum.
          $$\sum_{n=1}^{\infty} \frac{@{k}}{(@{d}n - @{d - c})(@{d}n + @{c})}$$
        number:
          answer: k / (d * c)
          slips:
            - value: k / c
              why: That puts @{k} over each factor. The factors differ by @{d}, so each constant must be divided by @{d}.
            - value: k / (c * (d + c))
              why: That is the whole first term. Its negative half cancels with part of the second term.
        verify: 'near(answer, sumOf(f(j) = k/((d*j - d + c)*(d*j + c)), 1, 3000), 1e-3)'
        steps:
          - title: Write each term as a difference
            text: |
              The two factors differ by @{d}, so subtracting their reciprocals puts @{d} on top. Each fraction therefore needs $@{k}/@{d} = @{k / d}$.
              $$\frac{@{k / d}}{@{d}n - @{d - c}} - \frac{@{k / d}}{@{d}n + @{c}}$$
          - title: Collapse a partial sum
            text: |
              The denominators are @{c} and @{c + d}, then @{c + d} and @{c + 2 * d}, and so on. Each subtracted fraction is added back at once.
              $$S_N = @{k / (d * c)} - \frac{@{k / d}}{@{d}N + @{c}}$$
          - title: Take the limit of what is left
            text: |
              The last fraction approaches 0, so the sum is @{k / (d * c)}.
        takeaway: When two linear factors differ by a constant, their partial fractions are divided by that constant.
      - id: limit-forced-by-convergence
        title: What convergence forces
        skill: 6
        kind: chain
        variants:
          - {p: 4, q: 10, S: 2}
          - {p: 5, q: 3, S: 3}
          - {p: 8, q: 12, S: 4}
        prompt: |
          The numbers $a_n$ are positive, and
          $$\sum_{n=1}^{\infty} \frac{@{p}a_n - @{q}}{a_n + 1} = @{S}$$
          Find $\lim_{n \to \infty} a_n$, as a decimal.
        number:
          answer: q / p
          slips:
            - value: '0'
              why: It is the whole term of the series that must approach 0, and $a_n$ is only a part of it.
            - value: (q + S) / (p - S)
              why: That makes the terms approach @{S}. It is the partial sums that do so.
        verify: 'near(answer, root(f(u) = (p*u - q)/(u + 1) - S/2^30, 0, 50), 1e-5)'
        steps:
          - title: Ask what convergence says about the terms
            text: |
              Call the $n$th term of the series $b_n$. The series has a finite sum, so $b_n \to 0$, whatever that sum is.
          - title: Express the sequence through those terms
            text: |
              From $b_n(a_n + 1) = @{p}a_n - @{q}$, collect the terms in $a_n$ and divide.
              $$a_n = \frac{@{q} + b_n}{@{p} - b_n}$$
          - title: Pass to the limit
            text: |
              This shows both that the limit exists and what it is.
              $$\frac{@{q} + 0}{@{p} - 0} = @{q / p}$$
        takeaway: The terms of every convergent series approach zero, regardless of its sum.
      - id: telescoping-roots
        title: A series of differences of roots
        skill: 5
        kind: chain
        variants:
          - {r: 3}
          - {r: 4}
          - {r: 6}
        prompt: |
          What is the sum of this series, if it converges?
          $$\sum_{n=2}^{\infty} \left(@{r^2}^{1/n} - @{r^2}^{1/(n+1)}\right)$$
        choice:
          show: '$@{it}$'
          right: {value: r - 1}
          wrong:
            - value: r
              why: That assumes the leftover piece approaches 0. Its exponent does, so the piece approaches 1.
            - value: r^2 - 1
              why: That starts the series at $n = 1$.
            - value: Infinity
              text: It diverges
              why: Each root alone would give a divergent series, but their differences cancel in the partial sums.
        verify: 'abs(answer - sumOf(f(j) = r^(2/j) - r^(2/(j + 1)), 2, 2000)) < 0.01'
        steps:
          - title: Write out the first few terms
            text: |
              The root subtracted in one term is the root added in the next.
              $$\begin{aligned} &(@{r^2}^{1/2} - @{r^2}^{1/3}) \\ &+ (@{r^2}^{1/3} - @{r^2}^{1/4}) + \cdots \end{aligned}$$
          - title: Keep the two ends of a partial sum
            text: |
              The opening root is $\sqrt{@{r^2}} = @{r}$. Stopping at $n = N$ leaves
              $$@{r} - @{r^2}^{1/(N+1)}$$
          - title: Find the limit of the far end
            text: |
              The exponent approaches 0, so the power approaches $@{r^2}^0 = 1$. The sum is $@{r} - 1 = @{r - 1}$.
        takeaway: A telescoping sum is its first piece minus the limit of its last piece, and that limit may not be zero.
      - id: telescoping-logarithms
        title: A series of logarithms
        skill: 5
        kind: chain
        variants:
          - {m: 3}
          - {m: 4}
          - {m: 6}
        prompt: |
          Evaluate this series, or decide that it diverges.
          $$\sum_{n=@{m}}^{\infty} \ln\left(\frac{n^2}{n^2 - 1}\right)$$
        choice:
          show: '$\ln @{frac(it)}$'
          right: {value: m / (m - 1)}
          wrong:
            - value: '1'
              text: $0$
              why: That is the limit of the terms. They are all positive, so their sum cannot be 0.
            - value: m^2 / (m^2 - 1)
              why: That keeps the whole first term, but part of it cancels with the second.
            - value: Infinity
              text: It diverges
              why: The logarithms left at the far end are each unbounded, but their difference approaches 0.
        verify: 'abs(log(answer) - sumOf(f(j) = log(j^2/(j^2 - 1)), m, 3000)) < 0.001'
        steps:
          - title: Factor inside the logarithm
            text: |
              The denominator is a difference of squares. Give each of its factors one $n$, and write the result as a quotient.
              $$\frac{n^2}{n^2 - 1} = \frac{n}{n - 1} \div \frac{n + 1}{n}$$
          - title: Recognize a difference of neighbors
            text: |
              The logarithm of a quotient is a difference. So each term is $b_n - b_{n+1}$, where
              $$b_n = \ln\frac{n}{n - 1}$$
          - title: Collapse the sum and take the limit
            text: |
              Adding from $n = @{m}$ to $N$ leaves
              $$\ln\frac{@{m}}{@{m - 1}} - \ln\frac{N + 1}{N}$$
              The last logarithm approaches $\ln 1 = 0$, so the sum is $\ln @{frac(m, m - 1)}$.
        takeaway: Factoring inside a logarithm can expose the difference that makes a series telescope.
