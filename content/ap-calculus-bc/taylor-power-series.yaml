skills:
  - Build a Taylor polynomial and approximate a value with it
  - Bound a Taylor polynomial's error with the Lagrange formula
  - Find a radius and an interval of convergence, endpoints included
  - Sum a series by recognizing a standard expansion
  - Get a new Maclaurin series by substituting or multiplying
  - Differentiate and integrate a power series term by term
lessons:
  - id: taylor-polynomials
    title: Taylor Polynomials and Their Errors
    cards:
      - title: Match the derivatives at one point
        text: |
          The Taylor polynomial $P_n$ about $x = a$ has the same value and first $n$ derivatives there as $f$. Its term of degree $k$ is
          $$\frac{f^{(k)}(a)}{k!}(x - a)^k$$
          About $a = 0$, it is called a **Maclaurin** polynomial.

          For $f(x) = 1/x$ about 1, the value and first two derivatives are 1, $-1$ and 2, so
          $$P_2(x) = 1 - (x - 1) + (x - 1)^2$$
          This gives $P_2(1.1) = 0.91$ as an estimate of $1/1.1$.
        figures:
          - alt: The graph of 1/x and a dashed parabola nearly coincide around x = 1 and separate farther away.
            plot: |
              x 0..2.5 "x" step=0.5
              y 0..3 "y" step=1
              axes height=130
              fn 1/x on=0.3..2.5 "1/x" at=2.2 above
              fn 1 - (x - 1) + (x - 1)^2 "P_2" dashed at=2.2 above-left
              point 1,1
      - title: The Lagrange error bound
        text: |
          The error of $P_n$ is controlled by the **next** derivative. If $|f^{(n+1)}| \le M$ everywhere between $a$ and $x$, then
          $$|\text{error}| \le \frac{M}{(n + 1)!}\,|x - a|^{n+1}$$
          For $P_2$ of $f(x) = 1/x$ about 1, we need $|f'''(x)| = 6/x^4$. On $[1, 1.1]$ this is largest at 1, so $M = 6$, and the error at 1.1 is at most
          $$\frac{6}{3!}(0.1)^3 = 0.001$$
    problems:
      - id: cubic-estimate-from-derivatives
        title: An estimate from four values
        skill: 1
        variants:
          - {A: 5, B: 2, C: -8, D: 12}
          - {A: 3, B: -4, C: 6, D: 24}
          - {A: 7, B: 6, C: 4, D: -36}
        prompt: |
          A function has $f(2) = @{A}$, $f'(2) = @{B}$, $f''(2) = @{C}$ and $f'''(2) = @{D}$. Use its third-degree Taylor polynomial about $x = 2$ to approximate $f(1.5)$.
        number:
          answer: A - B / 2 + C / 8 - D / 48
          slips:
            - value: A - B / 2 + C / 4 - D / 8
              why: That uses the derivatives as coefficients without dividing by the factorials.
            - value: A + B / 2 + C / 8 + D / 48
              why: That takes $x - 2$ as $+0.5$, which estimates $f(2.5)$.
        verify: 'near(answer, ode(f(t, y) = [-y[2], -y[3], -D], 0, [A, B, C], 0.5)[1], 1e-5)'
        steps:
          - title: Turn the derivatives into coefficients
            text: |
              Divide the second derivative by $2! = 2$ and the third by $3! = 6$. With $h = x - 2$,
              $$P_3 = @{lincomb([A, B, C / 2, D / 6], ["", "h", "h^2", "h^3"])}$$
          - title: Find the powers of the step
            text: |
              The input is left of the center, so $h = -0.5$. Its square is 0.25 and its cube is $-0.125$.
          - title: Add the four terms
            text: |
              The negative step reverses the signs of the odd-degree terms.
              $$@{A} @{signed(-B / 2)} @{signed(C / 8)} @{signed(-D / 48)} = @{A - B / 2 + C / 8 - D / 48}$$
        takeaway: A Taylor coefficient is a derivative divided by a factorial, and it multiplies a power of the signed step.
      - id: cubic-coefficient-of-root
        title: One coefficient for a square root
        skill: 1
        variants:
          - {k: 2, a: 1}
          - {k: 4, a: 2}
          - {k: 6, a: 1}
        let:
          c: 1 - k * a
        prompt: |
          What is the coefficient of $(x - @{a})^3$ in the Taylor series for $f(x) = \sqrt{@{poly([k, c])}}$ about $x = @{a}$?
        choice:
          show: '$@{frac(it)}$'
          right: {value: k^3 / 16}
          wrong:
            - value: 3 * k^3 / 8
              why: That is $f'''(@{a})$. The coefficient divides it by $3!$.
            - value: k^3 / 8
              why: That divides the third derivative by 3 in place of $3! = 6$.
            - value: 1 / 16
              why: That omits the inner derivative @{k} from each differentiation.
        verify: 'f(t) = sqrt(1 + k*t); h = 0.001; near(answer, (f(2*h) - 2*f(h) + 2*f(-h) - f(-2*h))/(12*h^3), 1e-3)'
        steps:
          - title: Differentiate three times
            text: |
              Write $u = @{poly([k, c])}$. Each step brings down the exponent and a factor of @{k}.
              $$\begin{aligned} f'(x) &= @{coef(k / 2)}u^{-1/2} \\ f''(x) &= @{coef(-k^2 / 4)}u^{-3/2} \\ f'''(x) &= @{3 * k^3 / 8}u^{-5/2} \end{aligned}$$
          - title: Evaluate at the center
            text: |
              At $x = @{a}$ we have $u = 1$, so $f'''(@{a}) = @{3 * k^3 / 8}$.
          - title: Divide by the factorial
            text: |
              Differentiating $(x - @{a})^3$ three times produces a 6, which the coefficient must undo.
              $$\frac{@{3 * k^3 / 8}}{3!} = @{frac(k^3, 16)}$$
        takeaway: A linear inner function contributes one factor of its slope to each successive derivative.
      - id: lagrange-from-table
        title: An error bound from a table
        skill: 2
        variants:
          - {A: 20, B: 32, C: 80}
          - {A: 12, B: 48, C: 60}
          - {A: 18, B: 24, C: 40}
        prompt: |
          The table gives the greatest size of three derivatives of $f$ on $[1, 1.5]$.

          | Derivative | Greatest size |
          |---|---|
          | $f'''$ | @{A} |
          | $f^{(4)}$ | @{B} |
          | $f^{(5)}$ | @{C} |

          The third-degree Taylor polynomial about $x = 1$ is used to approximate $f(1.5)$. What is the Lagrange error bound?
        choice:
          show: '$@{frac(it)}$'
          right: {value: B / 384}
          wrong:
            - value: A / 48
              why: That bounds the cubic term, which the polynomial already includes.
            - value: B / 96
              why: That divides by $3!$. The factorial matches the order of the derivative used.
            - value: B * 1.5^4 / 24
              why: That raises 1.5 to the fourth power. The distance from the center is 0.5.
        verify: 'near(answer, integrate(f(t) = B*(1.5 - t)^3/6, 1, 1.5))'
        steps:
          - title: Choose the derivative that controls the error
            text: |
              The polynomial matches $f$ through the third derivative, so the first one it misses is the fourth. That gives $M = @{B}$.
          - title: Measure the distance from the center
            text: |
              It is $1.5 - 1 = 0.5$, and it is raised to the same order, 4.
          - title: Assemble the bound
            text: |
              It looks like the next Taylor term, with the derivative at its worst.
              $$\frac{@{B}}{4!}\left(\frac12\right)^4 = \frac{@{B}}{384} = @{frac(B, 384)}$$
        takeaway: For a polynomial of degree $n$, the derivative, the factorial and the power in the bound all use $n + 1$.
      - id: polynomial-from-differential-equation
        title: A polynomial from a differential equation
        skill: 1
        kind: chain
        variants:
          - {k: 4, b: 1}
          - {k: 2, b: 2}
          - {k: 8, b: -1}
        let:
          d1: b^2
          d2: k + 2 * b * d1
          d3: 2 * d1^2 + 2 * b * d2
        prompt: |
          Let $y = f(x)$ solve $\dfrac{dy}{dx} = @{k}x + y^2$ with $f(0) = @{b}$. What is the third-degree Maclaurin polynomial for $f$?
        choice:
          show: '$@{lincomb([b, d1, frac(it[1]), frac(it[2])], ["", "x", "x^2", "x^3"])}$'
          right: {value: '[d2/2, d3/6]'}
          wrong:
            - value: '[d2, d3]'
              why: That has the right derivatives but does not divide them by $2!$ and $3!$.
            - value: '[d2/2, 2*b*d2/6]'
              why: That differentiates $2yy'$ without the product rule, losing $2(y')^2$.
            - value: '[b^3, b^4]'
              why: That drops $@{k}x$ because it is zero at the center. Its derivative is not zero.
        verify: 'h = 0.01; U = ode(f(t, y) = k*t + y^2, 0, b, h); W = ode(g(t, y) = k*t - y^2, 0, b, h); abs(answer[1] - (U + W - 2*b)/(2*h^2)) < 0.05 and abs(answer[2] - ((U - W)/2 - b^2*h)/h^3) < 0.05'
        steps:
          - title: Read the first derivative from the equation
            text: |
              There is no need to solve it. At $(0, @{b})$, it gives $y' = 0 + @{b}^2 = @{d1}$.
          - title: Differentiate the equation
            text: |
              By the chain rule, $y'' = @{k} + 2yy'$.
              $$f''(0) = @{k} + 2(@{b})(@{d1}) = @{d2}$$
          - title: Differentiate once more
            text: |
              By the product rule, $y''' = 2(y')^2 + 2yy''$. At 0, this is
              $$2(@{d1})^2 + 2(@{b})(@{d2}) = @{d3}$$
          - title: Build the polynomial
            text: |
              The last two coefficients are $@{d2}/2!$ and $@{d3}/3!$.
              $$@{lincomb([b, d1, frac(d2, 2), frac(d3, 6)], ["", "x", "x^2", "x^3"])}$$
        takeaway: A differential equation and one point give every Taylor coefficient, by repeated differentiation.
      - id: lagrange-left-of-center
        title: An error bound for a logarithm
        skill: 2
        kind: chain
        variants:
          - {n: 2}
          - {n: 4}
          - {n: 5}
        let:
          X: 1 - 1 / n
          M: 2 / X^3
        prompt: |
          The second-degree Taylor polynomial for $f(x) = \ln x$ about $x = 1$ is used to approximate $\ln @{X}$. What is the Lagrange error bound, using the exact maximum size of the relevant derivative on $[@{X}, 1]$?
        choice:
          show: '$@{frac(it)}$'
          right: {value: 1 / (3 * (n - 1)^3)}
          wrong:
            - value: 1 / (3 * n^3)
              why: That evaluates $f'''$ at the center, where it is smallest. The true error is larger than this.
            - value: 1 / (2 * (n - 1)^2)
              why: That uses the second derivative, which bounds the error of the tangent line.
            - value: 2 / (3 * (n - 1)^3)
              why: That divides by 3 where the bound has $3!$.
        verify: 'G(t) = 2/t^3; near(answer, integrate(f(t) = G(argmax(G, 1 - 1/n, 1))*t^2/2, 0, 1/n), 1e-4)'
        steps:
          - title: Find the first derivative that the polynomial misses
            text: |
              For degree 2, that is the third. From $f'(x) = 1/x$ and $f''(x) = -1/x^2$,
              $$f'''(x) = \frac{2}{x^3}$$
          - title: Find its greatest size on the interval
            text: |
              It decreases as $x$ grows, so it is largest at the left end, not at the center.
              $$M = \frac{2}{@{X}^3} = @{frac(M)}$$
          - title: Combine it with the distance from the center
            text: |
              That distance is $1 - @{X} = \tfrac{1}{@{n}}$.
              $$\frac{1}{3!} \cdot @{frac(M)} \cdot \left(\frac{1}{@{n}}\right)^3 = @{frac(1, 3 * (n - 1)^3)}$$
        takeaway: The Lagrange bound needs the derivative's worst value on the whole interval, which may be at the far end.
      - id: degree-for-accuracy
        title: The degree needed for an accuracy
        skill: 2
        kind: chain
        variants:
          - {k: 5, D: 100, N: 4}
          - {k: 4, D: 1000, N: 6}
          - {k: 2, D: 10000, N: 7}
        prompt: |
          A function satisfies $|f^{(n)}(x)| \le @{k}^n$ for every $x$ and every $n \ge 1$. What is the least degree of Maclaurin polynomial for which the Lagrange error bound guarantees an error below @{fix(1 / D, round(log10(D)))} in approximating $f(@{1 / k})$?
        let:
          W: countOf(big(j) = k^(-j - 1) / factorial(j + 1) >= 1 / D, 0, 12)
        choice:
          show: '$@{it}$'
          right: {value: N}
          wrong:
            - value: N + 1
              why: That is the order of the derivative in the bound. The polynomial's degree is one less.
            - value: W
              why: That bounds every derivative by 1, ignoring the growing factor $@{k}^{n+1}$.
            - value: N - 1
              why: That stops at the last factorial below @{commas(D)}. Its bound, $1/@{factorial(N)}$, is still too large.
        verify: 'E(n) = integrate(f(t) = k^(n + 1)*(1/k - t)^n/factorial(n), 0, 1/k); E(answer) < 1/D and E(answer - 1) >= 1/D'
        steps:
          - title: Write the bound for a general degree
            text: |
              For degree $n$, the next derivative is at most $@{k}^{n+1}$ in size.
              $$|\text{error}| \le \frac{@{k}^{n+1}(@{1 / k})^{n+1}}{(n + 1)!}$$
          - title: Simplify the requirement
            text: |
              Since $@{k}(@{1 / k}) = 1$, the powers cancel. The bound is $1/(n + 1)!$, so we need
              $$(n + 1)! > @{commas(D)}$$
          - title: Try factorials until one is large enough
            text: |
              We find that $@{N}! = @{commas(factorial(N))}$ is too small, and $@{N + 1}! = @{commas(factorial(N + 1))}$ is enough. So $n + 1 = @{N + 1}$, and the degree is @{N}.
        takeaway: Solve an inequality with a factorial by trial, and remember that it gives $n + 1$ rather than the degree.
  - id: convergence-and-known-sums
    title: Where Series Converge, and to What
    cards:
      - title: A radius, then two endpoints
        text: |
          A power series centered at $a$ converges absolutely when $|x - a|$ is less than its **radius** $R$, and diverges when it is greater. The ratio test finds $R$, but each endpoint needs its own test.

          For $\sum x^n/(n \cdot 2^n)$, the ratio's size approaches $|x|/2$, so $R = 2$. At $x = 2$ we get the harmonic series, which diverges. At $x = -2$ we get the alternating harmonic series, which converges. The interval is $-2 \le x < 2$.
      - title: Four series to know by sight
        text: |
          Each sum starts at $n = 0$. The first three hold for every $x$, and the last for $|x| < 1$.
          $$\begin{aligned} e^x &= \sum \frac{x^n}{n!} \\ \sin x &= \sum \frac{(-1)^n x^{2n+1}}{(2n + 1)!} \\ \cos x &= \sum \frac{(-1)^n x^{2n}}{(2n)!} \\ \frac{1}{1 - x} &= \sum x^n \end{aligned}$$
          To sum a series of numbers, find which of these it is and read off its input. The denominator is the clue: all factorials, odd ones only, even ones only, or no factorials at all.
      - title: Adjust a series until it matches
        text: |
          In the exponential, sine and cosine series, each power matches its factorial. If yours does not, multiply and divide by what is missing. If it starts late, subtract the missing terms.

          For example, $\sum_{n=2}^{\infty} 7^n/n!$ is the series for $e^7$ without its terms for $n = 0$ and $n = 1$. Those are 1 and 7, so the sum is $e^7 - 8$.
    problems:
      - id: recognize-four-sums
        title: Four sums to recognize
        skill: 4
        variants:
          - {k: 2}
          - {k: 3}
        prompt: |
          Each series runs from $n = 0$ to infinity. Match it to its sum.
        match:
          - left: $\sum \dfrac{(-@{k^2})^n}{n!}$
            right: $e^{-@{k^2}}$
            why: This is the exponential series at $x = -@{k^2}$.
          - left: $\sum \dfrac{(-@{k^2})^n}{(2n)!}$
            right: $\cos @{k}$
            why: The numerator is $(-1)^n @{k}^{2n}$.
          - left: $\sum \dfrac{(-@{k^2})^n}{(2n + 1)!}$
            right: $\tfrac{1}{@{k}}\sin @{k}$
            why: It is one factor of @{k} short of the sine series.
          - left: $\sum \dfrac{(-@{k^4})^n}{(2n)!}$
            right: $\cos @{k^2}$
            why: Here the even power is $@{k^2}^{2n}$.
        steps:
          - title: Identify each family by its factorial
            text: |
              The denominator $n!$ belongs to $e^x$, here with $x = -@{k^2}$. Even factorials belong to the cosine, and odd ones to the sine.
          - title: Rewrite the numerators as even powers
            text: |
              The cosine series needs $x^{2n}$, so $x$ is the square root of the base's size.
              $$\begin{aligned} (-@{k^2})^n &= (-1)^n\,@{k}^{2n} \\ (-@{k^4})^n &= (-1)^n\,@{k^2}^{2n} \end{aligned}$$
          - title: Supply the factor that the sine needs
            text: |
              Over $(2n + 1)!$ the power should be $@{k}^{2n+1}$. Each term has only $@{k}^{2n}$, so the sum is $\sin @{k}$ divided by @{k}.
        takeaway: Make the exponent match the factorial before reading off the input of a known series.
      - id: radius-with-even-powers
        title: A radius with only even powers
        skill: 3
        variants:
          - {b: 3, k: 2, c: 1}
          - {b: 5, k: 4, c: 3}
          - {b: 4, k: 5, c: 2}
        prompt: |
          Find the radius of convergence, as a decimal.
          $$\sum_{n=1}^{\infty} \frac{n(@{k}x - @{c})^{2n}}{@{b^2}^n}$$
        number:
          answer: b / k
          slips:
            - value: b^2 / k
              why: That misses the square. The exponent $2n$ goes up by 2 from one term to the next.
            - value: b
              why: That bounds $|@{k}x - @{c}|$. The radius is a distance in $x$, so divide by @{k}.
        verify: 'near((k*(c/k + answer) - c)^40 / (b^2)^20, 1, 1e-6)'
        steps:
          - title: Find the limit of the ratio
            text: |
              Each new term has two more factors of $@{k}x - @{c}$, and $(n + 1)/n \to 1$.
              $$L = \frac{(@{k}x - @{c})^2}{@{b^2}}$$
          - title: Require the limit to be below 1
            text: |
              Taking square roots gives
              $$|@{k}x - @{c}| < @{b}$$
          - title: Write it as a distance from the center
            text: |
              Divide by the coefficient of $x$.
              $$|x - @{c / k}| < @{b / k}$$
              The radius is @{b / k}.
        takeaway: Read a radius only after the inequality has the form $|x - a| < R$.
      - id: shifted-exponential-sum
        title: A power and a factorial out of step
        skill: 4
        kind: chain
        variants:
          - {k: 2}
          - {k: 3}
          - {k: 5}
        prompt: |
          What is the sum of this series?
          $$\sum_{n=1}^{\infty} \frac{@{k}^n}{(n + 1)!}$$
        choice:
          right: {value: (exp(k) - 1 - k) / k, text: '$\dfrac{e^@{k} - @{k + 1}}{@{k}}$'}
          wrong:
            - value: (exp(k) - 1) / k
              text: $\dfrac{e^@{k} - 1}{@{k}}$
              why: That is the sum from $n = 0$. Here the first factorial is $2!$, so two terms of $e^@{k}$ are missing.
            - value: exp(k) - 1 - k
              text: $e^@{k} - @{k + 1}$
              why: That raises each power by one to match its factorial, without dividing by @{k} to compensate.
            - value: exp(k) - 1
              text: $e^@{k} - 1$
              why: That treats the denominator as $n!$.
        verify: 'near(answer, sumOf(f(j) = k^j/factorial(j + 1), 1, 50))'
        steps:
          - title: Make the power match the factorial
            text: |
              Multiply and divide by @{k}.
              $$\frac{@{k}^n}{(n + 1)!} = \frac{1}{@{k}} \cdot \frac{@{k}^{n+1}}{(n + 1)!}$$
          - title: Write out the first terms
            text: |
              Starting at $n = 1$, the series is
              $$\frac{1}{@{k}}\left(\frac{@{k}^2}{2!} + \frac{@{k}^3}{3!} + \cdots\right)$$
          - title: Compare with the full exponential series
            text: |
              The series for $e^@{k}$ has the same terms, after an opening $1 + @{k}$. So the sum is
              $$\frac{e^@{k} - @{k + 1}}{@{k}}$$
        takeaway: Writing out the first few terms shows exactly which terms of a known series are missing.
      - id: interval-with-endpoints
        title: An interval of convergence
        skill: 3
        kind: chain
        variants:
          - {a: 2, b: -3, c: 1}
          - {a: -1, b: 4, c: 2}
          - {a: 3, b: -5, c: 4}
        let:
          R: abs(b)
        prompt: |
          What is the interval of convergence of this series?
          $$\sum_{n=1}^{\infty} \frac{@{factor(a)}^n}{@{b}^n\sqrt{n + @{c}}}$$
        choice:
          show: '$@{a - R} @{it[1] == 1 ? "\le" : "<"} x @{it[2] == 1 ? "\le" : "<"} @{a + R}$'
          right: {value: 'b > 0 ? [1, 0] : [0, 1]'}
          wrong:
            - value: 'b > 0 ? [0, 1] : [1, 0]'
              why: That swaps the endpoints. The signs alternate at $x = @{a - b}$, and every term is positive at $x = @{a + b}$.
            - value: '[0, 0]'
              why: That is only what the ratio test shows. At $x = @{a - b}$, the alternating series test gives convergence.
            - value: '[1, 1]'
              why: At $x = @{a + b}$ the terms approach 0, but they are positive and shrink only like $1/\sqrt{n}$.
        verify: 'settles(u) = abs(sumOf(f(j) = ((u - a)/b)^j/sqrt(j + c), 501, 1000)) < 0.1 ? 1 : 0; answer[1] == settles(a - abs(b)) and answer[2] == settles(a + abs(b))'
        steps:
          - title: Find the open interval with the ratio test
            text: |
              The ratio of the square roots approaches 1, so the test requires
              $$\frac{|@{poly([1, -a])}|}{@{R}} < 1$$
              This gives $@{a - R} < x < @{a + R}$.
          - title: Test one endpoint
            text: |
              At $x = @{a + b}$, the powers cancel exactly and leave
              $$\sum \frac{1}{\sqrt{n + @{c}}}$$
              This diverges, like the $p$-series with $p = \tfrac12$.
          - title: Test the other endpoint
            text: |
              At $x = @{a - b}$, the powers leave a factor $(-1)^n$.
              $$\sum \frac{(-1)^n}{\sqrt{n + @{c}}}$$
              The sizes decrease to 0, so this converges, and only $x = @{a - b}$ is included.
        takeaway: Substitute each endpoint and simplify the signs, since either end may be the one that alternates.
      - id: convergence-from-two-points
        title: Convergence known at two points
        skill: 3
        kind: chain
        variants:
          - {a: 3, r: 4, s: 7}
          - {a: -2, r: 3, s: 6}
          - {a: 4, r: 5, s: 8}
        prompt: |
          The series $\sum c_n@{factor(a)}^n$ converges at $x = @{a + r}$ and diverges at $x = @{a - s}$. Which statement must be true?
        choice:
          right: It converges at $x = @{a - r + 1}$
          wrong:
            - text: It converges at $x = @{a - r}$
              why: That point is also @{r} from the center. If the radius is exactly @{r}, the two endpoints can behave differently.
            - text: It diverges at $x = @{a + s}$
              why: If the radius is exactly @{s}, the series can diverge at one endpoint and converge at this one.
            - text: It diverges at $x = @{a + r + 1}$
              why: That assumes the radius is @{r}. It could be as large as @{s}.
        steps:
          - title: Measure both points from the center
            text: |
              The center is $@{a}$. The series converges at a distance of @{r} and diverges at a distance of @{s}.
          - title: Bound the radius
            text: |
              Either point might be an endpoint, so all we know is
              $$@{r} \le R \le @{s}$$
              Convergence is certain at distances less than @{r}, and divergence at distances greater than @{s}.
          - title: Measure each proposed point
            text: |
              The point $x = @{a - r + 1}$ is @{r - 1} from the center, so the series converges there. The others are at distances @{r}, @{r + 1} and @{s}, all in the undecided range.
        takeaway: Convergence at one point guarantees it only at points strictly closer to the center.
      - id: sum-with-powers-of-pi
        title: A series with powers of pi
        skill: 4
        kind: chain
        variants:
          - {k: 6, q: 1}
          - {k: 4, q: 2}
          - {k: 3, q: 3}
        prompt: |
          What is the sum of this series?
          $$\sum_{n=1}^{\infty} \frac{(-1)^n\,\pi^{2n+1}}{@{k^2}^n\,(2n + 1)!}$$
        choice:
          right: {value: k * sqrt(q) / 2 - pi, text: '$@{surd(q, k / 2)} - \pi$'}
          wrong:
            - value: k * sqrt(q) / 2
              text: $@{surd(q, k / 2)}$
              why: That includes the term for $n = 0$, which is $\pi$.
            - value: sqrt(q) / 2 - pi / k
              text: $@{surd(q, 1 / 2)} - @{pifrac(1, k)}$
              why: That treats the denominator's power as $@{k}^{2n+1}$. It is only $@{k}^{2n}$, so each term is @{k} times larger.
            - value: k * sqrt(q) / 2 - pi / k
              text: $@{surd(q, k / 2)} - @{pifrac(1, k)}$
              why: That multiplies the sine by @{k} but not the missing first term.
        verify: 'near(answer, sumOf(f(j) = (-1)^j*pi^(2*j + 1)/(k^(2*j)*factorial(2*j + 1)), 1, 20))'
        steps:
          - title: Gather the powers into one input
            text: |
              Odd factorials with alternating signs suggest a sine. Since $@{k^2}^n = @{k}^{2n}$, one more factor of @{k} is needed underneath.
              $$\frac{\pi^{2n+1}}{@{k}^{2n}} = @{k}\left(\frac{\pi}{@{k}}\right)^{2n+1}$$
          - title: Sum the complete series
            text: |
              From $n = 0$, it would be @{k} times the sine series at $\pi/@{k}$.
              $$@{k}\sin\left(\frac{\pi}{@{k}}\right) = @{surd(q, k / 2)}$$
          - title: Remove the term that is not there
            text: |
              Putting $n = 0$ in the given formula yields $\pi$, so the sum is
              $$@{surd(q, k / 2)} - \pi$$
              This is slightly negative, as the series' first term is.
        takeaway: After matching a known series, apply any constant factor to the missing terms as well.
  - id: new-series-from-old
    title: New Series from Old
    cards:
      - title: Substitute and multiply
        text: |
          Start from a known series, such as
          $$\begin{aligned} e^u &= 1 + u + \frac{u^2}{2!} + \cdots \\ \sin u &= u - \frac{u^3}{3!} + \cdots \\ \cos u &= 1 - \frac{u^2}{2!} + \cdots \\ \frac{1}{1 - u} &= 1 + u + u^2 + \cdots \end{aligned}$$
          Replace $u$ by a whole expression, including its sign and coefficient, and multiply as with polynomials. For example, $xe^{-2x} = x - 2x^2 + 2x^3 - \cdots$.

          The coefficient of $x^n$ is always $f^{(n)}(0)/n!$, so this function's third derivative at 0 is $2 \cdot 3! = 12$.
      - title: Calculus works term by term
        text: |
          Inside its interval of convergence, a power series can be differentiated or integrated one term at a time. Integrating $1/(1 + t) = 1 - t + t^2 - \cdots$ from 0 to $x$ gives
          $$\ln(1 + x) = x - \frac{x^2}{2} + \frac{x^3}{3} - \cdots$$
          The **radius** never changes, but the **endpoints** can. This new series converges at $x = 1$, although the original did not. Differentiating can lose an endpoint in the same way.
    problems:
      - id: geometric-in-disguise
        title: A series for a rational function
        skill: 5
        variants:
          - {c: 2}
          - {c: 3}
          - {c: 5}
        prompt: |
          Which is the Maclaurin series for $\dfrac{x}{@{c} + x^2}$?
        choice:
          right: {value: '"x/c - x^3/c^2 + x^5/c^3"', text: '$\frac{x}{@{c}} - \frac{x^3}{@{c^2}} + \frac{x^5}{@{c^3}} - \cdots$'}
          wrong:
            - value: '"x/c + x^3/c^2 + x^5/c^3"'
              text: $\frac{x}{@{c}} + \frac{x^3}{@{c^2}} + \frac{x^5}{@{c^3}} + \cdots$
              why: That is the series for $x/(@{c} - x^2)$. A plus in the denominator makes the ratio negative.
            - value: '"x - x^3/c + x^5/c^2"'
              text: $x - \frac{x^3}{@{c}} + \frac{x^5}{@{c^2}} - \cdots$
              why: That divides the denominator by @{c} without dividing the numerator too.
            - value: '"x/c - x^3/c + x^5/c"'
              text: $\frac{x}{@{c}} - \frac{x^3}{@{c}} + \frac{x^5}{@{c}} - \cdots$
              why: That factors the denominator as $@{c}(1 + x^2)$. The $x^2$ must be divided by @{c} as well.
        verify: 'near(at(answer, 0.1), 0.1/(c + 0.01), 1e-6)'
        steps:
          - title: Make the denominator start with 1
            text: |
              The geometric formula needs $1 - u$, so divide the top and bottom by @{c}.
              $$\frac{x/@{c}}{1 - (-x^2/@{c})}$$
          - title: Expand the geometric factor
            text: |
              With $u = -x^2/@{c}$, the series $1 + u + u^2 + \cdots$ becomes
              $$1 - \frac{x^2}{@{c}} + \frac{x^4}{@{c^2}} - \cdots$$
          - title: Multiply by the numerator
            text: |
              The factor $x/@{c}$ raises every power by one and multiplies every denominator by @{c}.
              $$\frac{x}{@{c}} - \frac{x^3}{@{c^2}} + \frac{x^5}{@{c^3}} - \cdots$$
        takeaway: To expand a simple rational function, force it into the form of a first term over $1 - u$.
      - id: coefficient-in-product
        title: One coefficient of a product
        skill: 5
        variants:
          - {a: 2, b: 3}
          - {a: 4, b: 3}
          - {a: 3, b: 6}
        prompt: |
          Find the coefficient of $x^3$ in the Maclaurin series for $e^{@{a}x}\sin(@{b}x)$.
        number:
          answer: a^2 * b / 2 - b^3 / 6
          slips:
            - value: -b^3 / 6
              why: That takes only the sine's cubic term. Its linear term also pairs with the exponential's $x^2$ term.
            - value: a^2 * b / 2 + b^3 / 6
              why: That gives the sine's cubic term a plus sign.
        verify: 'f(t) = exp(a*t)*sin(b*t); h = 0.001; near(answer, (f(2*h) - 2*f(h) + 2*f(-h) - f(-2*h))/(12*h^3), 1e-3)'
        steps:
          - title: Expand each factor far enough
            text: |
              The coefficient of $x$ is raised to each power along with it.
              $$\begin{aligned} e^{@{a}x} &= 1 + @{a}x + @{a^2 / 2}x^2 + \cdots \\ \sin @{b}x &= @{b}x - @{b^3 / 6}x^3 + \cdots \end{aligned}$$
          - title: List the pairs whose degrees add to 3
            text: |
              The sine has only odd powers. Its $x$ term pairs with $@{a^2 / 2}x^2$, and its $x^3$ term pairs with 1.
          - title: Add their products
            text: |
              No other pair gives a cubic term.
              $$@{b}(@{a^2 / 2}) - @{b^3 / 6} = @{a^2 * b / 2 - b^3 / 6}$$
        takeaway: For one coefficient of a product, multiply only the pairs of terms whose degrees add up to it.
      - id: series-for-an-integral
        title: A series for an accumulation function
        skill: 6
        kind: chain
        variants:
          - {k: 2}
          - {k: 4}
          - {k: 6}
        prompt: |
          What are the first three nonzero terms of the Maclaurin series for this function?
          $$F(x) = \int_0^x e^{-@{k}t^2}\,dt$$
        choice:
          show: '$@{lincomb([1, frac(it[1]), frac(it[2])], ["x", "x^3", "x^5"])}$'
          right: {value: '[-k/3, k^2/10]'}
          wrong:
            - value: '[-k, k^2/2]'
              why: That raises each power by one without dividing by the new exponent.
            - value: '[-k/3, k^2/5]'
              why: That leaves the $2!$ out of the exponential series.
            - value: '[-k/3, -k/10]'
              why: That squares only the $t^2$ in $u = -@{k}t^2$. The sign and the coefficient are squared too.
        verify: 'h = 0.02; abs((integrate(f(t) = exp(-k*t^2), 0, h) - h - answer[1]*h^3)/h^5 - answer[2]) < 0.02'
        steps:
          - title: Expand the integrand
            text: |
              It has no elementary antiderivative, but its series does. Put $u = -@{k}t^2$ into $1 + u + u^2/2 + \cdots$.
              $$1 - @{k}t^2 + @{k^2 / 2}t^4 - \cdots$$
          - title: Integrate each term
            text: |
              Each exponent rises by one and divides its term.
              $$t - \frac{@{k}t^3}{3} + \frac{@{k^2 / 2}t^5}{5} - \cdots$$
          - title: Apply the limits
            text: |
              Every term is zero at $t = 0$, so there is no constant term.
              $$@{lincomb([1, frac(-k, 3), frac(k^2, 10)], ["x", "x^3", "x^5"])} - \cdots$$
        takeaway: A function with no elementary antiderivative can still be integrated through its series.
      - id: high-derivative-from-series
        title: A high derivative at zero
        skill: 5
        kind: chain
        variants:
          - {m: 3, k: 2}
          - {m: 2, k: 3}
          - {m: 4, k: 6}
        let:
          N: m + 6
        prompt: |
          If $f(x) = x^@{m}\sin(@{k}x^2)$, what is $f^{(@{N})}(0)$?
        choice:
          show: '$@{frac(it[1])} \cdot @{it[2]}!$'
          right: {value: '[-k^3/6, N]'}
          wrong:
            - value: '[-k^3/6, 1]'
              text: $@{frac(-k^3, 6)}$
              why: That is the coefficient of $x^@{N}$, which is the derivative divided by $@{N}!$.
            - value: '[-k/6, N]'
              why: That cubes $x^2$ but not the @{k} in front of it.
            - value: '[-k^3/6, 6]'
              why: That uses the term's degree before it is multiplied by $x^@{m}$.
        verify: 'h = 0.03; near(answer[1]*factorial(answer[2])/factorial(m + 6), (h^m*sin(k*h^2) - k*h^(m + 2))/h^(m + 6), 1e-3)'
        steps:
          - title: Use a series in place of repeated differentiation
            text: |
              Put $u = @{k}x^2$ into $u - u^3/3! + \cdots$, and multiply by $x^@{m}$.
              $$f(x) = @{k}x^@{m + 2} - \frac{@{k^3}}{6}x^@{N} + \cdots$$
          - title: Compare with Taylor's formula
            text: |
              A function has only one Maclaurin series, so the two forms of the coefficient of $x^@{N}$ agree.
              $$\frac{f^{(@{N})}(0)}{@{N}!} = @{frac(-k^3, 6)}$$
          - title: Solve for the derivative
            text: |
              The factorial is that of the derivative's order.
              $$f^{(@{N})}(0) = @{frac(-k^3, 6)} \cdot @{N}!$$
        takeaway: The $n$th derivative at zero is $n!$ times the coefficient of $x^n$.
      - id: interval-of-derivative
        title: Where a differentiated series converges
        skill: 6
        kind: chain
        variants:
          - {a: 1, b: 3}
          - {a: 4, b: -2}
          - {a: -2, b: 5}
        let:
          R: abs(b)
        prompt: |
          The function $f$ is defined by
          $$f(x) = \sum_{n=1}^{\infty} \frac{@{factor(a)}^n}{n^2 \cdot @{b}^n}$$
          What is the interval of convergence of the Taylor series for $f'$ about $x = @{a}$?
        choice:
          show: '$@{a - R} @{it[1] == 1 ? "\le" : "<"} x @{it[2] == 1 ? "\le" : "<"} @{a + R}$'
          right: {value: 'b > 0 ? [1, 0] : [0, 1]'}
          wrong:
            - value: '[1, 1]'
              why: That is the interval for $f$ itself. Differentiating keeps the radius but can lose an endpoint.
            - value: '[0, 0]'
              why: Differentiating need not lose both endpoints. At $x = @{a - b}$ the new series alternates and converges.
            - value: 'b > 0 ? [0, 1] : [1, 0]'
              why: That keeps the wrong end. At $x = @{a + b}$ all the terms have one sign, giving a multiple of the harmonic series.
        verify: 'settles(u) = abs(sumOf(f(j) = j*((u - a)/b)^(j - 1)/(j^2*b), 301, 900)) < 0.01 ? 1 : 0; answer[1] == settles(a - abs(b)) and answer[2] == settles(a + abs(b))'
        steps:
          - title: Differentiate the general term
            text: |
              The exponent $n$ comes down and cancels one factor of $n^2$.
              $$f'(x) = \sum_{n=1}^{\infty} \frac{@{factor(a)}^{n-1}}{n \cdot @{b}^n}$$
          - title: Find the radius
            text: |
              The ratio's size approaches $|@{poly([1, -a])}|/@{R}$, just as it does for $f$. So the endpoints are $@{a - R}$ and $@{a + R}$.
          - title: Retest both endpoints
            text: |
              At $x = @{a + b}$ the series is $@{frac(1, b)}\sum 1/n$, which diverges. At $x = @{a - b}$ it is $@{frac(1, b)}\sum (-1)^{n-1}/n$, which converges by the alternating series test.
        takeaway: Differentiating a power series multiplies its terms by $n$, so its endpoints must be tested again.
      - id: sum-by-differentiating
        title: A geometric series weighted by n
        skill: 6
        kind: chain
        variants:
          - {a: 2, b: 3}
          - {a: 3, b: 4}
          - {a: 2, b: 5}
        let:
          r: a / b
        prompt: |
          What is the value of this sum?
          $$\sum_{n=1}^{\infty} n\left(\frac{@{a}}{@{b}}\right)^n$$
        choice:
          show: '$@{frac(it)}$'
          right: {value: a * b / (b - a)^2}
          wrong:
            - value: b^2 / (b - a)^2
              why: That is the sum of $nx^{n-1}$. One more factor of $x$ is needed to restore the exponent $n$.
            - value: a / (b - a)
              why: That sums the geometric series alone, without the weights $n$.
            - value: a^2 / (b - a)^2
              why: That squares the whole geometric sum $x/(1 - x)$. Differentiating squares only its denominator.
        verify: 'near(answer, sumOf(f(j) = j*(a/b)^j, 1, 300))'
        steps:
          - title: Find an operation that produces the factor n
            text: |
              Differentiating $x^n$ does. For $|x| < 1$, differentiate both sides of $\sum_{n=0}^{\infty} x^n = 1/(1 - x)$.
              $$\sum_{n=1}^{\infty} nx^{n-1} = \frac{1}{(1 - x)^2}$$
          - title: Restore the exponent
            text: |
              Differentiating lowered every power by one, so multiply by $x$.
              $$\sum_{n=1}^{\infty} nx^n = \frac{x}{(1 - x)^2}$$
          - title: Substitute the given ratio
            text: |
              The value $x = @{a}/@{b}$ is inside the interval of convergence.
              $$\frac{@{a}/@{b}}{(@{b - a}/@{b})^2} = @{frac(a * b, (b - a)^2)}$$
        takeaway: A factor of $n$ in front of an $n$th power signals the derivative of a geometric series.
