skills:
  - Find the sum of a series from its partial sums or the geometric formula
  - Use the nth-term, integral and p-series tests
  - Decide convergence by direct comparison or limit comparison
  - Use the ratio test on factorials and powers
  - Classify a series as absolutely convergent, conditionally convergent or divergent
  - Bound the error in a partial sum of an alternating series
lessons:
  - id: sums-and-first-tests
    title: Sums and First Tests
    cards:
      - title: A sum is a limit of partial sums
        text: |
          The partial sum $S_n$ adds the first $n$ terms, so $a_n = S_n - S_{n-1}$. The series **converges** to $\lim S_n$, if that limit exists. In a **telescoping** series, most of $S_n$ cancels.

          A **geometric** series multiplies each term by a ratio $r$. It converges only for $|r| < 1$, to
          $$\frac{\text{first term}}{1 - r}$$
          The series $\sum_{n=1}^{\infty} 6/4^n$ starts at $3/2$ and has $r = 1/4$, so its sum is $(3/2)/(3/4) = 2$.
      - title: Two quick tests
        text: |
          **The $n$th-term test.** If the terms do not approach 0, the series diverges. If they do approach 0, this test says nothing.

          **The $p$-series test.** The series $\sum 1/n^p$ converges for $p > 1$ and diverges for $p \le 1$.

          So $\sum 1/\sqrt{n}$ diverges even though its terms shrink to 0, and so does the **harmonic** series $\sum 1/n$. But $\sum 1/n^{1.1}$ converges.
      - title: The integral test
        text: |
          If $a_n = f(n)$, where $f$ is positive, continuous and decreasing, then $\sum a_n$ and $\int_1^{\infty} f(x)\,dx$ both converge or both diverge.

          They are not equal. Drawn as rectangles of width 1, the terms cover more than the area under the curve. Slide them one unit left, and all but the first fit under it. For example, $\int_1^{\infty} x^{-2}\,dx = 1$, while $\sum 1/n^2$ is about 1.64.
        figures:
          - alt: Rectangles of width 1 start at x = 1. Each touches a decreasing curve at its top left corner and rises above the curve to the right.
            plot: |
              x 0..6 "x" step=1
              y 0..1.3 "y" bare
              axes height=120 nogrid
              histogram 1..6 1 0.5 0.333 0.25 0.2
              fn 1/x on=0.8..6 orange
    problems:
      - id: shifted-geometric-sum
        title: A geometric series that starts late
        skill: 1
        variants:
          - {a: 2, b: 3, k: 9}
          - {a: 3, b: 5, k: 8}
          - {a: 3, b: 4, k: 14}
        let:
          F: k * (-a)^3 / b^2
        prompt: |
          Find the sum, as a decimal.
          $$\sum_{n=2}^{\infty} \frac{@{k}(-@{a})^{n+1}}{@{b}^n}$$
        number:
          answer: round(F / (1 + a / b), 8)
          slips:
            - value: -k * a / (1 + a / b)
              why: That starts from the term with $n = 0$. This series begins at $n = 2$.
            - value: F / (1 - a / b)
              why: That takes the ratio as positive. The signs alternate, so $1 - r$ is greater than 1.
        verify: 'near(answer, sumOf(f(j) = k*(-a)^(j + 1)/b^j, 2, 150))'
        steps:
          - title: Find the common ratio
            text: |
              Raising $n$ by 1 multiplies the top by $-@{a}$ and the bottom by @{b}. So $r = @{frac(-a, b)}$, and the series converges because $|r| < 1$.
          - title: Work out the actual first term
            text: |
              Put in the starting index, $n = 2$.
              $$\frac{@{k}(-@{a})^3}{@{b}^2} = @{frac(F)}$$
          - title: Divide by one minus the ratio
            text: |
              Here $1 - r = @{frac(a + b, b)}$, so multiply by its reciprocal.
              $$@{frac(F)} \cdot @{frac(b, a + b)} = @{round(F / (1 + a / b), 8)}$$
        takeaway: Using the first term that is actually there makes the geometric formula work from any starting index.
      - id: verdicts-for-four-series
        title: Four series and their verdicts
        skill: 2
        variants:
          - {k: 3}
          - {k: 5}
        prompt: |
          Each series starts at $n = 2$. Match it to the true statement about it.
        match:
          - left: $\sum n\sin(@{k}/n)$
            right: Diverges, as its terms do not approach 0
            why: The terms approach @{k}.
          - left: $\sum \frac{@{k}}{n\ln n}$
            right: Diverges, though its terms approach 0
            why: The matching integral grows like $\ln(\ln x)$, without bound.
          - left: $\sum \frac{\sqrt{n}}{n^@{k}}$
            right: Converges as a $p$-series
            why: It is $\sum 1/n^p$ with $p = @{k - 0.5}$.
          - left: $\sum \frac{e^n}{@{k}^n}$
            right: Converges as a geometric series
            why: Its ratio $e/@{k}$ is less than 1.
        steps:
          - title: Check whether the terms approach zero
            text: |
              With $u = @{k}/n$, the term $n\sin(@{k}/n)$ is $@{k}(\sin u)/u$, which approaches @{k}. That series diverges. In the other three, the terms approach 0.
          - title: Rewrite to find the standard forms
            text: |
              One is a power of $n$ with $p > 1$, and one is an $n$th power of a number below 1.
              $$\frac{\sqrt{n}}{n^@{k}} = \frac{1}{n^{@{k - 0.5}}}, \quad \frac{e^n}{@{k}^n} = \left(\frac{e}{@{k}}\right)^n$$
          - title: Try an integral for the remaining series
            text: |
              The function $@{k}/(x\ln x)$ is positive and decreasing. With $u = \ln x$, its antiderivative is $@{k}\ln(\ln x)$, which is unbounded. So this series diverges.
        takeaway: Terms that approach zero are necessary for convergence, but another test must finish the job.
      - id: tail-from-partial-sums
        title: A series known by its partial sums
        skill: 1
        kind: chain
        variants:
          - {p: 12, c: 1}
          - {p: 20, c: 2}
          - {p: 30, c: 3}
        prompt: |
          The $n$th partial sum of $\sum_{k=1}^{\infty} a_k$ is
          $$S_n = \frac{@{p}n}{n + @{c}}$$
          What is $\sum_{k=3}^{\infty} a_k$?
        choice:
          show: '$@{it}$'
          right: {value: p - 2 * p / (2 + c)}
          wrong:
            - value: p
              why: That is the sum from $k = 1$. The first two terms must be removed.
            - value: p - 3 * p / (3 + c)
              why: That subtracts $S_3$, which removes $a_3$ too. The requested sum includes it.
            - value: Infinity
              text: It diverges
              why: That applies the $n$th-term test to $S_n$. It is the terms that must approach 0, not the partial sums.
        verify: 'abs(answer - sumOf(f(j) = p*c/((j + c)*(j + c - 1)), 3, 3000)) < 0.05'
        steps:
          - title: Find the sum of the whole series
            text: |
              By definition, it is the limit of the partial sums.
              $$\lim_{n \to \infty} \frac{@{p}n}{n + @{c}} = @{p}$$
          - title: Find the total of the omitted terms
            text: |
              Starting at $k = 3$ leaves out $a_1 + a_2$, which is the second partial sum.
              $$S_2 = \frac{@{p}(2)}{2 + @{c}} = @{2 * p / (2 + c)}$$
          - title: Remove them from the whole
            text: |
              Everything else belongs to the requested series.
              $$@{p} - @{2 * p / (2 + c)} = @{p - 2 * p / (2 + c)}$$
        takeaway: A formula for partial sums has already done the adding, so take its limit and do not sum it again.
      - id: parameter-in-two-series
        title: One parameter in two series
        skill: 2
        kind: chain
        variants:
          - {k: 2, c: 2, m: 4}
          - {k: 3, c: 1, m: 5}
          - {k: 2, c: 4, m: 7}
        prompt: |
          What are all values of $p$ for which **both** series converge?
          $$\sum_{n=1}^{\infty} n^{@{c} - @{k}p} \qquad \sum_{n=1}^{\infty} \left(\frac{p}{@{m}}\right)^n$$
        choice:
          right: {value: '"x > (c + 1)/k and x < m"', text: '$@{frac(c + 1, k)} < p < @{m}$'}
          wrong:
            - value: '"x > c/k and x < m"'
              text: $@{frac(c, k)} < p < @{m}$
              why: That only makes the powers of $n$ approach 0. They must shrink faster than $1/n$.
            - value: '"x >= (c + 1)/k and x <= m"'
              text: $@{frac(c + 1, k)} \le p \le @{m}$
              why: One endpoint gives the harmonic series, and the other gives $1 + 1 + \cdots$. Both diverge.
            - value: '"x > -m and x < (c - 1)/k"'
              text: $-@{m} < p < @{frac(c - 1, k)}$
              why: That requires $@{c} - @{k}p > 1$, but the test is about the exponent when $n$ is in the denominator.
        verify: 'shrinks(q) = 2000*2000^(c - k*q) < 0.999*1000*1000^(c - k*q) and abs(q/m)^40 < 0.999; countOf(ok(j) = at(answer, j/6) == shrinks(j/6), -48, 48) == 97'
        steps:
          - title: Put the power of n in a denominator
            text: |
              The terms are $1/n^{@{k}p - @{c}}$, and such a series converges when that exponent exceeds 1.
              $$@{k}p - @{c} > 1 \quad\Rightarrow\quad p > @{frac(c + 1, k)}$$
          - title: Apply the geometric condition
            text: |
              The other series has the ratio $p/@{m}$, whose size must be less than 1.
              $$-@{m} < p < @{m}$$
          - title: Keep the overlap
            text: |
              Both conditions are strict, so neither endpoint is included.
              $$@{frac(c + 1, k)} < p < @{m}$$
        takeaway: A fixed power of $n$ gives a $p$-series, and a fixed number raised to the power $n$ gives a geometric series.
      - id: sum-between-integral-bounds
        title: What an integral says about a sum
        skill: 2
        kind: chain
        variants:
          - {A: 4, I: 10}
          - {A: 6, I: 9}
          - {A: 2, I: 7}
        prompt: |
          For $x \ge 1$, the function $f$ is positive, continuous and strictly decreasing, with $f(1) = @{A}$ and $\int_1^{\infty} f(x)\,dx = @{I}$. Which could be the value of $\sum_{n=1}^{\infty} f(n)$?
        choice:
          show: '$@{it}$'
          right: {value: I + A / 2}
          wrong:
            - value: I
              why: The integral test says that both converge, not that they are equal. The rectangles overhang the curve.
            - value: I - A / 2
              why: That treats the series as a right Riemann sum. Starting from $f(1)$ makes it a left sum, which is too large.
            - value: I + 3 * A / 2
              why: The sum does exceed the integral, but by less than the first term, @{A}.
        verify: 'Q = root(g(q) = A*(1 + q)/(2*(1 - q)) - I, 0.01, 0.99); near(answer, sumOf(f(j) = A*Q^j, 0, 200), 1e-4)'
        steps:
          - title: Compare the series with a left Riemann sum
            text: |
              On $[n, n + 1]$, a decreasing function stays below $f(n)$. So the rectangles of height $f(1), f(2), \ldots$ cover more than the area under the curve.
              $$S > @{I}$$
          - title: Compare it with a right Riemann sum
            text: |
              The rectangles of height $f(2), f(3), \ldots$ fit under the curve. They are the series without its first term.
              $$S - @{A} < @{I}$$
          - title: Combine the two bounds
            text: |
              The sum must satisfy $@{I} < S < @{I + A}$. Of the values offered, only @{I + A / 2} does.
        takeaway: A positive decreasing series lies between its integral and that integral plus its first term.
      - id: telescoping-with-gap
        title: A sum by partial fractions
        skill: 1
        kind: chain
        variants:
          - {c: 1, m: 3}
          - {c: 2, m: 6}
          - {c: 3, m: 4}
        prompt: |
          What is the sum of this series?
          $$\sum_{n=1}^{\infty} \frac{@{2 * m}}{@{poly([1, 2 * c + 2, c * (c + 2)], "n")}}$$
        choice:
          show: '$@{frac(it)}$'
          right: {value: m / (c + 1) + m / (c + 2)}
          wrong:
            - value: m / (c + 1)
              why: That keeps one leading fraction. The cancellation skips a term, so two of them survive.
            - value: 2 * m / (c + 1) + 2 * m / (c + 2)
              why: That puts @{2 * m} over each factor. The factors differ by 2, so each constant is half of that.
            - value: m / c + m / (c + 1)
              why: That starts the sum at $n = 0$.
        verify: 'abs(answer - sumOf(f(j) = 2*m/(j^2 + (2*c + 2)*j + c*(c + 2)), 1, 3000)) < 0.01'
        steps:
          - title: Split the term into a difference
            text: |
              The denominator is $(n + @{c})(n + @{c + 2})$, and partial fractions give
              $$\frac{@{m}}{n + @{c}} - \frac{@{m}}{n + @{c + 2}}$$
          - title: See what cancels in a partial sum
            text: |
              Each subtracted fraction is added back two terms later. Only the first two positive fractions and the last two negative ones remain.
              $$\begin{aligned} S_N = {} &\frac{@{m}}{@{c + 1}} + \frac{@{m}}{@{c + 2}} \\ &- \frac{@{m}}{N + @{c + 1}} - \frac{@{m}}{N + @{c + 2}} \end{aligned}$$
          - title: Let the number of terms grow
            text: |
              The fractions with $N$ approach 0.
              $$\frac{@{m}}{@{c + 1}} + \frac{@{m}}{@{c + 2}} = @{frac(m / (c + 1) + m / (c + 2))}$$
        takeaway: In a telescoping series, the gap between the two denominators tells you how many leading terms survive.
  - id: comparison-and-ratio
    title: Comparison and Ratio Tests
    cards:
      - title: Direct comparison has a direction
        text: |
          For series with positive terms:

          - **Smaller** than a convergent series means convergent.
          - **Larger** than a divergent series means divergent.

          The other two combinations prove nothing, and the inequality only has to hold from some term onward.

          For example, $1/(2^n + n)$ is less than $1/2^n$, because its denominator is larger. The geometric series converges, so $\sum 1/(2^n + n)$ does too.
      - title: Limit comparison keeps the dominant terms
        text: |
          If $a_n$ and $b_n$ are positive and $a_n/b_n$ approaches a **finite, positive** number, the two series both converge or both diverge. Build $b_n$ from the dominant terms.

          For $a_n = (2n + 5)/(n^3 - n + 1)$, take $b_n = n/n^3 = 1/n^2$. The ratio $a_n/b_n$ approaches 2 and $\sum 1/n^2$ converges, so $\sum a_n$ converges.
      - title: The ratio test
        text: |
          For factorials and $n$th powers, find
          $$L = \lim_{n \to \infty} \left|\frac{a_{n+1}}{a_n}\right|$$
          The series converges if $L < 1$ and diverges if $L > 1$. If $L = 1$, the test says nothing.

          For $a_n = 5^n/n!$, the ratio is $5/(n + 1)$, because $(n + 1)! = (n + 1)\,n!$. So $L = 0$ and the series converges. When the terms contain $n^n$, you will need the limit $(1 + 1/n)^n \to e$.
    problems:
      - id: ratio-with-double-factorial
        title: A ratio of factorials
        skill: 4
        variants:
          - {k: 3}
          - {k: 5}
          - {k: 7}
        prompt: |
          The ratio test is applied to $\sum a_n$, where
          $$a_n = \frac{@{k}^n(n!)^2}{(2n)!}$$
          Find the limit of $a_{n+1}/a_n$, as a decimal.
        number:
          answer: k / 4
          slips:
            - value: k / 2
              why: That takes $(2n + 2)(2n + 1)$ to grow like $2n^2$. Each factor brings a 2.
            - value: '0'
              why: That gains only one factor of $n + 1$ on top. The factorial is squared, so there are two.
        verify: 'A(n) = k^n*factorial(n)^2/factorial(2*n); near(answer, 2*A(61)/A(60) - A(31)/A(30), 1e-3)'
        steps:
          - title: See what each piece gains from one term to the next
            text: |
              The power gains a factor of @{k}, and $(n!)^2$ gains $(n + 1)^2$. The denominator becomes $(2n + 2)!$, which has **two** new factors.
          - title: Write the ratio
            text: |
              Everything else cancels.
              $$\frac{a_{n+1}}{a_n} = \frac{@{k}(n + 1)^2}{(2n + 2)(2n + 1)}$$
          - title: Compare the leading terms
            text: |
              The top grows like $@{k}n^2$ and the bottom like $4n^2$, so the limit is $@{k}/4 = @{k / 4}$. This is @{k < 4 ? "less" : "greater"} than 1, so the series @{k < 4 ? "converges" : "diverges"}.
        takeaway: Replacing $n$ by $n + 1$ in $(2n)!$ adds two factors, not one.
      - id: build-a-comparison
        title: Building a comparison argument
        skill: 3
        variants:
          - {c: 4, p: 3}
          - {c: 6, p: 2}
        prompt: |
          These lines prove that $\sum a_n$ converges, where each $a_n$ is the positive number
          $$a_n = \frac{@{c} + \sin n}{n^@{p} + 1}$$
          Order them so that each builds on the one before.
        order:
          - text: $\sin n \le 1$
            why: This known fact is the only line that needs no other.
          - text: $@{c} + \sin n \le @{c + 1}$
            why: Adding @{c} to both sides bounds the numerator.
          - text: $a_n \le @{c + 1}/(n^@{p} + 1)$
            why: This divides the numerator's bound by the positive denominator.
          - text: $a_n < @{c + 1}/n^@{p}$
            why: Shrinking the denominator makes that bound larger still.
          - text: $\sum a_n$ converges by direct comparison
            why: The terms are now below those of a convergent $p$-series.
        steps:
          - title: Bound the part that oscillates
            text: |
              The sine has no limit, so a limit comparison with a power of $n$ is awkward. But $\sin n \le 1$, so the numerator is at most @{c + 1}.
          - title: Simplify the bound by making it larger
            text: |
              Divide by the denominator, then drop its 1.
              $$a_n \le \frac{@{c + 1}}{n^@{p} + 1} < \frac{@{c + 1}}{n^@{p}}$$
          - title: Compare with a known series
            text: |
              The series $\sum @{c + 1}/n^@{p}$ converges, because $@{p} > 1$. A positive series with smaller terms must converge too.
        takeaway: To prove convergence by comparison, make the numerator larger and the denominator smaller.
      - id: valid-comparison
        title: Choosing a comparison that works
        skill: 3
        variants:
          - {k: 1}
          - {k: 3}
        prompt: |
          Each statement below is true for $n \ge 2$. Which one, together with a comparison test, settles whether $\sum a_n$ converges?
          $$a_n = \frac{n}{n^2 + @{k}}$$
        choice:
          right: $a_n \ge \dfrac{1}{2n}$
          wrong:
            - text: $a_n \le \dfrac{1}{n}$
              why: Being smaller than a divergent series leaves both outcomes open.
            - text: $a_n \ge \dfrac{1}{n^2}$
              why: Being larger than a convergent series does not show that the sum is finite, or that it is infinite.
            - text: $a_n \le \dfrac{1}{\sqrt{n}}$
              why: An upper bound helps only if its series converges, and this $p$-series has $p = 1/2$.
        steps:
          - title: Predict the outcome from the dominant terms
            text: |
              For large $n$, the terms are close to $n/n^2 = 1/n$. So we expect divergence, like the harmonic series.
          - title: Decide what kind of inequality would prove it
            text: |
              To force an infinite sum, the terms must be **at least** as large as those of a **divergent** series. An upper bound cannot do this, and neither can the convergent $\sum 1/n^2$.
          - title: Confirm the useful bound
            text: |
              For $n \ge 2$ we have $@{k} \le n^2$, so
              $$a_n \ge \frac{n}{n^2 + n^2} = \frac{1}{2n}$$
              Half of the harmonic series still diverges, so $\sum a_n$ diverges.
        takeaway: When the obvious comparison points the wrong way, a constant multiple of it may point the right way.
      - id: exponent-by-limit-comparison
        title: An exponent under a root
        skill: 3
        kind: chain
        variants:
          - {a: 2, c: 5}
          - {a: 3, c: 1}
          - {a: 4, c: 7}
        prompt: |
          What are all positive values of $p$ for which this series converges?
          $$\sum_{n=1}^{\infty} \frac{n^@{a} + \ln n}{\sqrt{n^p + @{c}}}$$
        choice:
          show: '$p > @{it}$'
          right: {value: 2 * a + 2}
          wrong:
            - value: 2 * a
              why: That is enough for the terms to approach 0, but not for them to shrink faster than $1/n$.
            - value: a + 1
              why: That ignores the square root, which halves the exponent $p$.
            - value: 2 * a + 1
              why: That doubles the @{a} but not the 1 when solving $p/2 - @{a} > 1$.
        verify: 'near(1e5 * (1e5^a + log(1e5))/sqrt(1e5^answer + c), 1, 1e-3)'
        steps:
          - title: Keep the dominant term of each part
            text: |
              A power outgrows $\ln n$ on top and the constant underneath, which suggests
              $$b_n = \frac{n^@{a}}{n^{p/2}} = \frac{1}{n^{p/2 - @{a}}}$$
          - title: Confirm that the two series behave alike
            text: |
              Dividing the given term by $b_n$ leaves
              $$\frac{1 + (\ln n)/n^@{a}}{\sqrt{1 + @{c}/n^p}} \to 1$$
              The limit is finite and positive, so limit comparison applies.
          - title: Apply the p-series condition
            text: |
              The net exponent must exceed 1.
              $$\frac{p}{2} - @{a} > 1 \quad\Rightarrow\quad p > @{2 * a + 2}$$
        takeaway: An algebraic series converges when the degree of the bottom exceeds the degree of the top by more than 1.
      - id: factorial-against-n-to-the-n
        title: A factorial against a growing power
        skill: 4
        kind: chain
        variants:
          - {k: 2}
          - {k: 3}
          - {k: 5}
        prompt: |
          What limit $L$ does the ratio test give for this series, and what follows?
          $$\sum_{n=1}^{\infty} \frac{@{k}^n\,n!}{n^n}$$
        choice:
          right: {value: k / e, text: '$L = @{k}/e$, so it @{k < e ? "converges" : "diverges"}'}
          wrong:
            - value: k
              text: $L = @{k}$, so it diverges
              why: That takes $(1 + 1/n)^n$ to approach 1. The base does, but the growing exponent carries it to $e$.
            - value: '0'
              text: $L = 0$, so it converges
              why: That keeps a factor $n + 1$ in the denominator. It cancels with the one from the factorial.
            - value: e / k
              text: '$L = e/@{k}$, so it @{k < e ? "diverges" : "converges"}'
              why: That divides each term by the next one, which turns the ratio upside down.
        verify: 'LA(n) = n*log(k) + sumOf(f(j) = log(j), 1, n) - n*log(n); abs(answer - exp(LA(1001) - LA(1000))) < 0.005'
        steps:
          - title: Form the ratio of neighboring terms
            text: |
              The power gains a factor of @{k} and the factorial gains $n + 1$. In $n^n$, both the base and the exponent go up.
              $$\frac{a_{n+1}}{a_n} = \frac{@{k}(n + 1)\,n^n}{(n + 1)^{n+1}}$$
          - title: Cancel and gather the nth powers
            text: |
              One factor of $n + 1$ cancels. Dividing the rest by $n^n$,
              $$\frac{@{k}n^n}{(n + 1)^n} = \frac{@{k}}{(1 + 1/n)^n}$$
          - title: Take the limit and compare it with 1
            text: |
              The denominator approaches $e$, so $L = @{k}/e$, which is about @{fix(k / e, 2)}. The series @{k < e ? "converges" : "diverges"}.
        takeaway: A ratio test with $n^n$ produces $(1 + 1/n)^n$, whose limit is $e$.
      - id: consequence-of-ratio-limit
        title: What a known ratio implies
        skill: 4
        kind: chain
        variants:
          - {b: 2, p: 5}
          - {b: 3, p: 8}
          - {b: 4, p: 6}
        prompt: |
          The terms $a_n$ are positive, and
          $$\lim_{n \to \infty} \frac{a_{n+1}}{a_n} = \frac{1}{@{b}}$$
          Which series must converge?
        choice:
          right: $\sum n^@{p}\sqrt{a_n}$
          wrong:
            - text: $\sum @{b}^n a_n/n$
              why: Its ratio approaches 1, which decides nothing. With $a_n = 1/@{b}^n$, it is the harmonic series.
            - text: $\sum @{b + 1}^n a_n/n^@{p}$
              why: Its ratio approaches $@{b + 1}/@{b}$. Dividing by a power of $n$ cannot offset exponential growth.
            - text: $\sum a_{n+1}/a_n$
              why: These terms approach $1/@{b}$, not 0, so their sum diverges.
        steps:
          - title: See how each kind of factor affects a ratio
            text: |
              A power of $n$ contributes a factor like $((n + 1)/n)^@{p}$, which approaches 1. An exponential $c^n$ contributes $c$. A square root takes the root of the ratio.
          - title: Test the series with the root
            text: |
              For $n^@{p}\sqrt{a_n}$, the ratio is
              $$\left(\frac{n + 1}{n}\right)^@{p}\sqrt{\frac{a_{n+1}}{a_n}} \to \sqrt{\frac{1}{@{b}}}$$
              This is less than 1, so the series converges.
          - title: Rule out the remaining series
            text: |
              The factor $@{b + 1}^n$ raises the limit above 1, so that series diverges. The factor $@{b}^n$ makes it exactly 1, which decides nothing, but $a_n = 1/@{b}^n$ would give the harmonic series. The series of the ratios themselves fails the $n$th-term test.
        takeaway: Powers of $n$ never change the ratio test's limit, but exponential factors multiply it.
  - id: alternating-series
    title: Alternating Series and Their Errors
    cards:
      - title: The alternating series test
        text: |
          A series converges if three things hold: its signs **alternate**, the sizes of its terms **decrease** (at least eventually), and those sizes **approach 0**. The partial sums then hop back and forth across the sum in shorter and shorter hops.

          The figure shows this for $1 - \tfrac12 + \tfrac13 - \cdots$. If the sizes do not decrease, the test does not apply, and the series might converge or diverge.
        figures:
          - alt: Partial sums 1, 0.5, 0.83, 0.58, 0.78 and 0.62 fall alternately above and below a dashed line at the sum, about 0.69.
            plot: |
              x 0..7 "n" step=1
              y 0.4..1.1 "Partial sum" step=0.2
              axes height=130
              hline log(2)
              line 1,1 2,0.5 3,0.833 4,0.583 5,0.783 6,0.617 thin blue
              scatter 1,1 2,0.5 3,0.833 4,0.583 5,0.783 6,0.617 blue
      - title: Absolute or conditional
        text: |
          Test $\sum |a_n|$ first. If it converges, $\sum a_n$ converges **absolutely**, whatever its signs. If $\sum |a_n|$ diverges but $\sum a_n$ converges, the convergence is **conditional**: it relies on cancellation.

          So $\sum (-1)^n/n^2$ converges absolutely, and $\sum (-1)^n/n$ converges conditionally. Alternating signs cannot save a series whose terms do not approach 0. Watch for signs in disguise, too: $\cos(n\pi)$ is $(-1)^n$.
      - title: The next term bounds the error
        text: |
          Once the sizes in an alternating series are decreasing to 0, the sum lies between any two consecutive partial sums. So the error in stopping is smaller than the **first omitted term**, and that term's sign shows which way the true sum lies.

          For $1 - \tfrac14 + \tfrac19 - \cdots$, two terms give $\tfrac34$. The next term is $+\tfrac19$, so the sum is greater than $\tfrac34$, by less than $\tfrac19$.
    problems:
      - id: classify-three-series
        title: Three series with alternating signs
        skill: 5
        variants:
          - {k: 3}
          - {k: 5}
        prompt: |
          Match each series, summed from $n = 1$, to its behavior.
        match:
          - left: $\sum \dfrac{(-1)^n n^2}{@{k}^n}$
            right: Converges absolutely
            why: The ratio of the sizes approaches $1/@{k}$.
          - left: $\sum \dfrac{(-1)^n}{\sqrt{n + @{k}}}$
            right: Converges conditionally
            why: The sizes decrease to 0, but only as fast as $1/\sqrt{n}$.
          - left: $\sum \dfrac{(-1)^n}{@{k}^{1/n}}$
            right: Diverges
            why: The sizes approach 1, not 0.
        steps:
          - title: Check that the terms approach zero
            text: |
              As $n$ grows, the exponent $1/n$ approaches 0, so $@{k}^{1/n} \to 1$. Those terms swing between about 1 and $-1$, and that series diverges.
          - title: Test the other two without their signs
            text: |
              For $n^2/@{k}^n$ the ratio test gives $1/@{k}$, so that series converges absolutely. The sizes $1/\sqrt{n + @{k}}$ form a $p$-series with $p = \tfrac12$, less its first few terms, so their sum diverges.
          - title: Put the signs back where they are needed
            text: |
              The sizes $1/\sqrt{n + @{k}}$ decrease to 0, so the alternating series converges, though only conditionally.
        takeaway: Check the limit of the terms, then the absolute values, and use the alternating series test last.
      - id: terms-for-accuracy
        title: How many terms are enough
        skill: 6
        variants:
          - {k: 3, D: 1000}
          - {k: 5, D: 100}
          - {k: 2, D: 1000}
        let:
          R: sqrt(k * D)
          N: floor((R - 1) / 2) + 1
        prompt: |
          The sum of this series is approximated by its first $N$ terms.
          $$\sum_{n=1}^{\infty} \frac{@{k}(-1)^{n+1}}{(2n - 1)^2}$$
          What is the least $N$ for which the alternating series error bound is less than @{1 / D}?
        number:
          answer: N
          slips:
            - value: N + 1
              why: That is the index of the first term that is small enough. That term is the one left out.
            - value: ceil(R)
              why: That is about the size that $2n - 1$ must reach, not the number of terms.
        verify: 'answer == countOf(big(j) = k/(2*j - 1)^2 >= 1/D, 1, 500)'
        steps:
          - title: Write the size of the first omitted term
            text: |
              The sizes decrease to 0, so the bound applies. After $N$ terms the next index is $N + 1$, and $2(N + 1) - 1 = 2N + 1$.
              $$\frac{@{k}}{(2N + 1)^2} < @{1 / D}$$
          - title: Solve the inequality
            text: |
              It requires $(2N + 1)^2 > @{k * D}$, so
              $$N > \frac{\sqrt{@{k * D}} - 1}{2} \approx @{fix((R - 1) / 2, 2)}$$
          - title: Round up and check both neighbors
            text: |
              For $N = @{N}$, we get $@{2 * N + 1}^2 = @{(2 * N + 1)^2}$, which is enough. One term fewer gives $@{2 * N - 1}^2 = @{(2 * N - 1)^2}$, which is not.
        takeaway: The error after $N$ terms is bounded by term $N + 1$, so that is the one to make small.
      - id: bracket-the-sum
        title: Trapping an alternating sum
        skill: 6
        kind: chain
        variants:
          - {K: 144, p: 2}
          - {K: 1728, p: 3}
          - {K: 720, p: 2}
        let:
          S: K - K / 2^p + K / 3^p
          B: K / 4^p
        prompt: |
          Let $S$ be the sum of this series. Using the first three terms and the alternating series error bound, which statement is true?
          $$\sum_{n=1}^{\infty} (-1)^{n+1}\frac{@{K}}{n^@{p}}$$
        choice:
          show: '$@{it[1]} < S < @{it[2]}$'
          right: {value: '[S - B, S]'}
          wrong:
            - value: '[S, S + B]'
              why: That has the right width but the wrong side. The first omitted term is negative.
            - value: '[S - K/3^p, S - B]'
              why: Those are the second and fourth partial sums. Both end on a subtraction, so both are below $S$.
            - value: '[S + B, K]'
              why: That adds the fourth term, and so treats an overestimate as a lower bound.
        verify: 'T = sumOf(f(j) = (-1)^(j + 1)*K/j^p, 1, 2000); answer[1] < T and T < answer[2]'
        steps:
          - title: Add the first three terms
            text: |
              The series starts with a positive term.
              $$S_3 = @{K} - @{K / 2^p} + @{K / 3^p} = @{S}$$
          - title: Find the first omitted term
            text: |
              With $n = 4$, it is $-@{K}/@{4^p} = -@{B}$. The sizes decrease to 0, so $S$ is within @{B} of @{S}.
          - title: Use its sign to choose the side
            text: |
              The next hop is downward and overshoots the sum, so $S$ lies between $S_4$ and $S_3$.
              $$@{S - B} < S < @{S}$$
        takeaway: The first omitted term gives both the greatest size of the error and its direction.
      - id: find-the-conditional-series
        title: Spotting conditional convergence
        skill: 5
        kind: chain
        variants:
          - {k: 4}
          - {k: 9}
        prompt: |
          Which series, summed from $n = 1$, converges conditionally?
        choice:
          right: $\sum \dfrac{n\cos(n\pi)}{n^2 + @{k}}$
          wrong:
            - text: $\sum \dfrac{(-1)^n\cos(n\pi)}{n + @{k}}$
              why: The two alternating factors multiply to 1, so this is a divergent series of positive terms.
            - text: $\sum \dfrac{(-1)^n\sqrt{n}}{n^2 + @{k}}$
              why: Its sizes are below $1/n^{3/2}$, so it converges absolutely.
            - text: $\sum \dfrac{(-1)^n n}{\sqrt{n^2 + @{k}}}$
              why: It alternates, but the sizes approach 1, so it diverges.
        steps:
          - title: Work out the true signs
            text: |
              Since $\cos(n\pi) = (-1)^n$, a lone cosine makes a series alternate. Multiplied by another $(-1)^n$ it gives $+1$, and a positive series cannot converge conditionally.
          - title: Compare the sizes in the alternating ones
            text: |
              For large $n$, the size $\sqrt{n}/(n^2 + @{k})$ is like $1/n^{3/2}$, which gives absolute convergence. The size $n/\sqrt{n^2 + @{k}}$ approaches 1, which gives divergence. The size $n/(n^2 + @{k})$ is like $1/n$, so it approaches 0 but has a divergent sum.
          - title: Check that the candidate's sizes decrease
            text: |
              The derivative of $x/(x^2 + @{k})$ is
              $$\frac{@{k} - x^2}{(x^2 + @{k})^2}$$
              This is negative for $x > @{sqrt(k)}$, so the alternating series test applies, and the convergence is conditional.
        takeaway: Conditional convergence needs real changes of sign, and sizes that shrink to zero too slowly to have a finite sum.
      - id: exponents-for-conditional
        title: Exponents that give conditional convergence
        skill: 5
        kind: chain
        variants:
          - {a: 2, k: 2}
          - {a: 3, k: 2}
          - {a: 2, k: 3}
        prompt: |
          What are all values of $p$ for which this series converges conditionally?
          $$\sum_{n=1}^{\infty} \frac{(-1)^n n^@{a}}{n^{@{k}p} + 1}$$
        choice:
          right: {value: '"x > a/k and x <= (a + 1)/k"', text: '$@{frac(a, k)} < p \le @{frac(a + 1, k)}$'}
          wrong:
            - value: '"x >= a/k and x < (a + 1)/k"'
              text: $@{frac(a, k)} \le p < @{frac(a + 1, k)}$
              why: That gets both ends wrong. The sizes approach 1 at the left end, and are like $1/n$ at the right end.
            - value: '"x > 0 and x <= (a + 1)/k"'
              text: $0 < p \le @{frac(a + 1, k)}$
              why: A growing denominator is not enough. It must outgrow $n^@{a}$ for the terms to approach 0.
            - value: '"x > a/k"'
              text: $p > @{frac(a, k)}$
              why: The series converges for all of these, but beyond $@{frac(a + 1, k)}$ it does so absolutely.
        verify: 'B(n, q) = n^a/(n^(k*q) + 1); drop(q) = B(2000, q)/B(1000, q); countOf(ok(j) = at(answer, j/6) == (drop(j/6) < 0.99 and drop(j/6) > 0.49), 1, 18) == 18'
        steps:
          - title: Find how the sizes behave
            text: |
              For $p \le 0$ they grow. For $p > 0$ the added 1 becomes negligible, and they behave like
              $$\frac{1}{n^q}, \quad q = @{k}p - @{a}$$
          - title: Find when the series converges at all
            text: |
              If $q > 0$, the sizes eventually decrease to 0, so the alternating series converges. If $q \le 0$, they do not approach 0.
          - title: Remove the values where it converges absolutely
            text: |
              By limit comparison, the sizes have a finite sum when $q > 1$. That leaves
              $$\begin{gathered} 0 < @{k}p - @{a} \le 1 \\ @{frac(a, k)} < p \le @{frac(a + 1, k)} \end{gathered}$$
        takeaway: An alternating series with sizes $1/n^q$ converges conditionally exactly when $0 < q \le 1$.
      - id: sizes-that-do-not-decrease
        title: An alternating series with uneven terms
        skill: 5
        kind: chain
        variants:
          - {b: 3}
          - {b: 4}
        prompt: |
          In this series, the $k$th positive term is $1/k$ and the $k$th negative term is $-1/@{b}^k$.
          $$1 - \frac{1}{@{b}} + \frac12 - \frac{1}{@{b^2}} + \frac13 - \frac{1}{@{b^3}} + \cdots$$
          Which statement about it is true?
        choice:
          right: It diverges, as its partial sums are unbounded
          wrong:
            - text: It converges by the alternating series test
              why: That test needs decreasing sizes, and here each small negative term is followed by a larger positive one.
            - text: It converges by comparison with a geometric series
              why: Only the negative terms are geometric. The positive ones are far larger.
            - text: It diverges, as its terms do not approach 0
              why: Both $1/k$ and $1/@{b}^k$ approach 0, so the $n$th-term test says nothing.
        steps:
          - title: Check every condition of the alternating series test
            text: |
              The signs alternate and the terms approach 0. But the sizes keep going back up, as from $1/@{b^2}$ to $1/3$, so the test does not apply.
          - title: Separate a partial sum into two parts
            text: |
              A finite sum can be regrouped freely.
              $$S_{2n} = \sum_{k=1}^{n} \frac{1}{k} - \sum_{k=1}^{n} \frac{1}{@{b}^k}$$
          - title: Follow each part as n grows
            text: |
              The harmonic part grows without bound, while the geometric part never exceeds $@{frac(1, b - 1)}$. So $S_{2n} \to \infty$, and the series diverges.
        takeaway: Without decreasing sizes, an alternating series can diverge even though its terms approach zero.
