skills:
  - Work with accumulation functions through Riemann sums and the Fundamental Theorem
  - Choose substitution, long division or completing the square
  - Integrate by parts, more than once when needed
  - Integrate with partial fractions over distinct linear factors
  - Evaluate an integral over an infinite interval, or show that it diverges
  - Evaluate an improper integral with a vertical asymptote
lessons:
  - id: accumulation-and-rewriting
    title: Accumulating and Rewriting
    cards:
      - title: Sums become integrals
        text: |
          A definite integral is a limit of sums of heights times widths. With $n$ equal pieces of $[0, 1]$,
          $$\lim_{n \to \infty} \sum_{k=1}^{n} f\!\left(\frac{k}{n}\right)\frac{1}{n} = \int_0^1 f(x)\,dx$$
          So a sum whose terms are $(k/n)^2 \cdot (1/n)$ approaches $\int_0^1 x^2\,dx = 1/3$.

          When you have only a table, estimate the integral with trapezoids. Each contributes its own width times the average of its two heights.
      - title: Differentiating an accumulation
        text: |
          By the Fundamental Theorem, an integral of a continuous function grows at the rate given by the integrand at its upper limit. If that limit is a function $u(x)$, the chain rule adds a factor.
          $$\frac{d}{dx}\int_a^{u(x)} f(t)\,dt = f(u(x))\,u'(x)$$
          For example, $\int_0^{x^3} \cos t\,dt$ has derivative $3x^2\cos(x^3)$. A second derivative would then need the product rule.
      - title: Let the fraction choose the method
        text: |
          - If the top is a multiple of the bottom's derivative, **substitute**.
          - If the top's degree is at least the bottom's, **divide** first.
          - If a quadratic does not factor, or is under a root, **complete the square**.

          For $a > 0$, the last case leads to
          $$\int \frac{du}{u^2 + a^2} = \frac{1}{a}\arctan\frac{u}{a} + C$$
          $$\int \frac{du}{\sqrt{a^2 - u^2}} = \arcsin\frac{u}{a} + C$$
          Since $x^2 + 2x + 2 = (x + 1)^2 + 1$, its reciprocal has the antiderivative $\arctan(x + 1)$.
    problems:
      - id: same-bottom-different-tops
        title: Look-alike integrands
        skill: 2
        variants:
          - {a: 2}
          - {a: 3}
        prompt: |
          Let $Q = x^2 + @{a^2}$. Match each function of $x$ to one of its antiderivatives.
        match:
          - left: $2x/Q$
            right: $\ln Q$
            why: The top is the derivative of the bottom.
          - left: $@{a}/Q$
            right: $\arctan(x/@{a})$
            why: A constant over a sum of squares gives an arctangent, and the @{a} cancels the formula's $1/@{a}$.
          - left: $x^2/Q$
            right: $x - @{a}\arctan(x/@{a})$
            why: Division turns it into $1 - @{a^2}/Q$.
          - left: $2x^3/Q$
            right: $x^2 - @{a^2}\ln Q$
            why: Division turns it into $2x - @{a^2}(2x/Q)$.
        steps:
          - title: Look for the derivative of the bottom
            text: |
              Since $Q' = 2x$, the substitution $u = Q$ turns $2x/Q$ into $1/u$, whose antiderivative is $\ln Q$.
          - title: Handle the constant on top
            text: |
              With no $x$ on top, substitution fails, but the sum of squares is a standard form.
              $$\int \frac{@{a}\,dx}{x^2 + @{a^2}} = \arctan\frac{x}{@{a}} + C$$
          - title: Divide the top-heavy fractions
            text: |
              Division reduces the other two to a polynomial plus one of the forms above.
              $$\begin{aligned} \frac{x^2}{Q} &= 1 - @{a} \cdot \frac{@{a}}{Q} \\ \frac{2x^3}{Q} &= 2x - @{a^2} \cdot \frac{2x}{Q} \end{aligned}$$
        takeaway: With the same denominator, the numerator alone decides between a logarithm, an arctangent and long division.
      - id: trapezoid-accumulation
        title: Estimating an accumulation function
        skill: 1
        variants:
          - {c: 5, A: 2, B: 6, C: 10, D: 4}
          - {c: 3, A: 7, B: 3, C: 5, D: 9}
          - {c: 8, A: 4, B: 8, C: 2, D: 6}
        let:
          T1: A + B
          T2: (B + C) / 2
          T3: 5 * (C + D) / 2
        prompt: |
          The function $f$ is continuous, and $g(x) = @{c} + \int_1^{x^2} f(t)\,dt$.

          | $t$ | 1 | 3 | 4 | 9 |
          |---|---|---|---|---|
          | $f(t)$ | @{A} | @{B} | @{C} | @{D} |

          What estimate of $g(3)$ comes from a trapezoidal sum on the table's subintervals?
        choice:
          show: '$@{it}$'
          right: {value: c + T1 + T2 + T3}
          wrong:
            - value: T1 + T2 + T3
              why: That estimates the integral but leaves out the starting value @{c}.
            - value: c + T1
              why: That integrates only as far as $t = 3$. The upper limit is $x^2$, which is 9.
            - value: c + 2 * A + B + 5 * C
              why: That is a left Riemann sum. A trapezoid averages the heights at both ends.
        verify: 'f(t) = t < 3 ? A + (B - A)*(t - 1)/2 : (t < 4 ? B + (C - B)*(t - 3) : C + (D - C)*(t - 4)/5); near(answer, c + integrate(f, 1, 3) + integrate(f, 3, 4) + integrate(f, 4, 9))'
        steps:
          - title: Find the interval of integration
            text: |
              The upper limit is the square of the input.
              $$g(3) = @{c} + \int_1^9 f(t)\,dt$$
          - title: Find each trapezoid's area
            text: |
              The widths are 2, 1 and 5, so each trapezoid is worked out separately.
              $$\begin{aligned} 2 \cdot \frac{@{A} + @{B}}{2} &= @{T1} \\ 1 \cdot \frac{@{B} + @{C}}{2} &= @{T2} \\ 5 \cdot \frac{@{C} + @{D}}{2} &= @{T3} \end{aligned}$$
          - title: Add them to the starting value
            text: |
              The integral measures only the change from $g(1) = @{c}$.
              $$@{c} + @{T1} + @{T2} + @{T3} = @{c + T1 + T2 + T3}$$
        takeaway: Evaluate an accumulation function's upper limit before deciding how much of a table to use.
      - id: substitute-then-divide
        title: A square root in a sum
        skill: 2
        kind: chain
        variants:
          - {k: 3, r: 2}
          - {k: 2, r: 4}
          - {k: 5, r: 6}
        prompt: |
          Evaluate
          $$\int_0^{@{r^2}} \frac{@{k}}{1 + \sqrt{x}}\,dx$$
        choice:
          show: '$@{it[1]} @{signed(it[2])}\ln @{r + 1}$'
          right: {value: '[2*k*r, -2*k]'}
          wrong:
            - value: '[0, k]'
              text: $@{k}\ln @{r + 1}$
              why: That takes the logarithm of the bottom directly, which would need its derivative on top.
            - value: '[k*r, -k]'
              why: That replaces $dx$ by $u\,du$. From $x = u^2$, it is $2u\,du$.
            - value: '[2*k*r, 2*k]'
              why: That gives the remainder the wrong sign. The fraction $u/(1 + u)$ is less than 1.
        verify: 'near(answer[1] + answer[2]*log(r + 1), integrate(f(t) = k/(1 + sqrt(t)), 0, r^2), 1e-5)'
        steps:
          - title: Substitute to remove the root
            text: |
              Let $u = \sqrt{x}$. Then $x = u^2$ and $dx = 2u\,du$, and $u$ runs from 0 to @{r}.
              $$@{2 * k}\int_0^{@{r}} \frac{u}{1 + u}\,du$$
          - title: Compare the degrees of the top and bottom
            text: |
              They are equal, so divide. Since $u = (1 + u) - 1$,
              $$\frac{u}{1 + u} = 1 - \frac{1}{1 + u}$$
          - title: Integrate the quotient and the remainder
            text: |
              Both terms of the antiderivative are zero at $u = 0$.
              $$\begin{aligned} &@{2 * k}\Big[u - \ln(1 + u)\Big]_0^{@{r}} \\ &= @{2 * k * r} - @{2 * k}\ln @{r + 1} \end{aligned}$$
        takeaway: A substitution can leave a rational function that still needs long division.
      - id: quadratic-under-root
        title: A quadratic under a square root
        skill: 2
        variants:
          - {h: 2, a: 3}
          - {h: 3, a: 4}
          - {h: 1, a: 5}
        let:
          c: a^2 - h^2
        prompt: |
          Find
          $$\int \frac{dx}{\sqrt{@{c} + @{2 * h}x - x^2}}$$
        choice:
          right: {value: '"asin((x - h)/a)"', text: '$\arcsin\left(\frac{x - @{h}}{@{a}}\right) + C$'}
          wrong:
            - value: '"asin((x - h)/a) / a"'
              text: $\frac{1}{@{a}}\arcsin\left(\frac{x - @{h}}{@{a}}\right) + C$
              why: The factor $1/a$ belongs to the arctangent formula. In the arcsine it cancels.
            - value: '"asin((x + h)/a)"'
              text: $\arcsin\left(\frac{x + @{h}}{@{a}}\right) + C$
              why: That loses a sign in factoring out $-1$. The terms in $x$ are $-(x^2 - @{2 * h}x)$.
            - value: '"2*sqrt(a^2 - (x - h)^2)"'
              text: $2\sqrt{@{c} + @{2 * h}x - x^2} + C$
              why: That substitution would need the quadratic's derivative, $@{2 * h} - 2x$, on top.
        verify: 'near(at(answer, 0.5) - at(answer, 0), integrate(f(t) = 1/sqrt(a^2 - h^2 + 2*h*t - t^2), 0, 0.5))'
        steps:
          - title: Rewrite the quadratic with a single x
            text: |
              Its derivative is not on top, so complete the square. Factor out the minus sign first.
              $$\begin{aligned} &@{c} - (x^2 - @{2 * h}x) \\ &= @{c} + @{h^2} - (x - @{h})^2 \\ &= @{a^2} - (x - @{h})^2 \end{aligned}$$
          - title: Scale to the standard form
            text: |
              Let $x - @{h} = @{a}u$, so that $dx = @{a}\,du$. A factor of @{a} also comes out of the root.
              $$\int \frac{@{a}\,du}{@{a}\sqrt{1 - u^2}} = \arcsin u + C$$
          - title: Return to x
            text: |
              The two factors of @{a} have canceled, leaving
              $$\arcsin\left(\frac{x - @{h}}{@{a}}\right) + C$$
        takeaway: A quadratic with a negative square term under a root points to an arcsine.
      - id: limit-of-a-sum
        title: The limit of a long sum
        skill: 1
        kind: chain
        variants:
          - {c: 2, m: 3}
          - {c: 4, m: 2}
          - {c: 6, m: 2}
        let:
          p: 2 * c * m
        prompt: |
          What is the value of this limit?
          $$\lim_{n \to \infty} \sum_{k=1}^{n} \frac{@{p}k}{n^2 + @{c}k^2}$$
        choice:
          right: {value: m * log(1 + c), text: '$@{m}\ln @{1 + c}$'}
          wrong:
            - value: '0'
              text: $0$
              why: Each term approaches 0, but the number of terms grows just as fast.
            - value: p * log(1 + c)
              text: $@{p}\ln @{1 + c}$
              why: That substitutes $u = 1 + @{c}x^2$ without dividing by the @{2 * c} in $du$.
            - value: p / (1 + c)
              text: $@{frac(p, 1 + c)}$
              why: That gives every term the size of the last one, $k = n$. The heights vary with $k$.
        verify: 'near(answer, sumOf(f(j) = 2*c*m*j / (2000^2 + c*j^2), 1, 2000), 2e-3)'
        steps:
          - title: Pull a width out of each term
            text: |
              A Riemann sum needs a factor $1/n$ and a function of $k/n$. Divide the top and bottom by $n^2$.
              $$\frac{@{p}(k/n)}{1 + @{c}(k/n)^2} \cdot \frac{1}{n}$$
          - title: Write the matching integral
            text: |
              The points $x = k/n$ are the right endpoints of $n$ equal pieces of $[0, 1]$, so the limit is
              $$\int_0^1 \frac{@{p}x}{1 + @{c}x^2}\,dx$$
          - title: Substitute for the denominator
            text: |
              With $u = 1 + @{c}x^2$, we have $du = @{2 * c}x\,dx$, and $u$ runs from 1 to @{1 + c}.
              $$\frac{@{p}}{@{2 * c}}\int_1^{@{1 + c}} \frac{du}{u} = @{m}\ln @{1 + c}$$
        takeaway: Rewrite a sum in terms of $k/n$ and $1/n$, and its limit is an integral from 0 to 1.
      - id: second-derivative-of-accumulation
        title: An accumulation differentiated twice
        skill: 1
        kind: chain
        variants:
          - {A: 5, B: 1}
          - {A: 1, B: 3}
          - {A: 5, B: 3}
        let:
          V: (A + B) / 2
          m: (B - A) / 4
        prompt: |
          The graph of $f$ consists of two segments. If $F(x) = \int_0^{x^2} f(t)\,dt$, what is $F''(2)$?
        figures:
          - alt: The graph of f joins (0, 2), (2, @{A}) and (6, @{B}) with segments.
            plot: |
              x 0..6 "t" step=1
              y 0..6 "f(t)" step=1
              line 0,2 2,@{A} 6,@{B}
              point 2,@{A}
              point 6,@{B}
        choice:
          show: '$@{it}$'
          right: {value: 2 * V + 16 * m}
          wrong:
            - value: 16 * m
              why: That treats the factor $2x$ in $F'$ as a constant. The product rule adds $2f(4)$.
            - value: 2 * V + 4 * m
              why: That differentiates $f(x^2)$ without its inner derivative $2x$.
            - value: 4 * m
              why: That starts from $F'(x) = f(x^2)$, which omits the derivative of the upper limit.
        verify: 'F(s) = integrate(f(t) = A + (B - A)*(t - 2)/4, 2, s^2); abs(answer - (F(2.01) - 2*F(2) + F(1.99))/0.0001) < 0.01'
        steps:
          - title: Differentiate the integral once
            text: |
              The Fundamental Theorem gives the integrand at the upper limit, and the chain rule multiplies by that limit's derivative.
              $$F'(x) = 2x\,f(x^2)$$
          - title: Differentiate the product
            text: |
              The factor $f(x^2)$ brings a second $2x$.
              $$F''(x) = 2f(x^2) + 4x^2f'(x^2)$$
          - title: Read a height and a slope from the graph
            text: |
              At $t = 4$ the height is @{V}, and the slope is $(@{B} - @{A})/4 = @{m}$.
              $$F''(2) = 2(@{V}) + 16(@{m}) = @{2 * V + 16 * m}$$
        takeaway: With a variable upper limit, the second derivative of an accumulation involves both the height and the slope of the integrand.
      - id: log-plus-arctangent
        title: A linear top over a quadratic
        skill: 2
        kind: chain
        variants:
          - {h: 3, k: 2}
          - {h: 1, k: 3}
          - {h: 4, k: 3}
        prompt: |
          What is the value of this integral?
          $$\int_{@{h}}^{@{h + k}} \frac{2x}{@{poly([1, -2 * h, h^2 + k^2])}}\,dx$$
        choice:
          show: '$\ln 2 @{it > 0 ? "+" : "-"} @{pifrac(abs(it))}$'
          right: {value: h / (2 * k)}
          wrong:
            - value: '0'
              text: $\ln 2$
              why: That treats $2x$ as the derivative of the bottom, which is really $2x - @{2 * h}$.
            - value: h / 2
              why: That leaves the factor $1/@{k}$ out of the arctangent formula.
            - value: -h / (2 * k)
              why: That replaces $x$ on top by $u - @{h}$. From $u = x - @{h}$, it is $u + @{h}$.
        verify: 'near(log(2) + answer*pi, integrate(f(t) = 2*t/(t^2 - 2*h*t + h^2 + k^2), h, h + k))'
        steps:
          - title: Rewrite the denominator
            text: |
              It has no real zeros, so complete the square: it equals $(x - @{h})^2 + @{k^2}$. With $u = x - @{h}$, the top becomes $2u + @{2 * h}$.
              $$\int_0^{@{k}} \frac{2u + @{2 * h}}{u^2 + @{k^2}}\,du$$
          - title: Integrate the part that matches the derivative
            text: |
              The term $2u$ is the derivative of the bottom, so it gives $\ln(u^2 + @{k^2})$. Between the limits,
              $$\ln @{2 * k^2} - \ln @{k^2} = \ln 2$$
          - title: Integrate the constant part
            text: |
              A constant over a sum of squares gives an arctangent.
              $$\left[\frac{@{2 * h}}{@{k}}\arctan\frac{u}{@{k}}\right]_0^{@{k}} = \frac{@{2 * h}}{@{k}} \cdot \frac{\pi}{4}$$
              The total is $\ln 2 + @{pifrac(h, 2 * k)}$.
        takeaway: A linear top over a quadratic that does not factor splits into a logarithm and an arctangent.
  - id: parts-and-partial-fractions
    title: Parts and Partial Fractions
    cards:
      - title: Parts undoes the product rule
        text: |
          $$\int u\,dv = uv - \int v\,du$$
          Choose $u$ to be the factor that gets simpler when differentiated: a logarithm or inverse trigonometric function if there is one, and otherwise the power of $x$. The rest is $dv$, even if that is only $dx$.

          For $\int x^2\ln x\,dx$, take $u = \ln x$ and $v = x^3/3$.
          $$\begin{aligned} &\frac{x^3}{3}\ln x - \int \frac{x^2}{3}\,dx \\ &= \frac{x^3}{3}\ln x - \frac{x^3}{9} + C \end{aligned}$$
      - title: When once is not enough
        text: |
          Each round of parts lowers a power of $x$ by one, so $\int x^2\sin x\,dx$ takes two rounds. Keep the second result in brackets, because the sign in front of it applies to all of its terms.

          An exponential times a sine never gets simpler. After two rounds, however, the original integral $I$ comes back, and you can solve the equation for $I$. Let the same kind of function be $u$ in both rounds, or the second will just undo the first.
      - title: One fraction for each factor
        text: |
          When the bottom factors into different linear factors and the top has a lower degree, split the fraction.
          $$\frac{6}{(x - 1)(x + 2)} = \frac{A}{x - 1} + \frac{B}{x + 2}$$
          Clear the denominators: $6 = A(x + 2) + B(x - 1)$. Putting in $x = 1$ gives $A = 2$, and $x = -2$ gives $B = -2$. Each piece now integrates to a logarithm:
          $$2\ln|x - 1| - 2\ln|x + 2| + C$$
    problems:
      - id: linear-times-cosine
        title: A linear factor times a cosine
        skill: 3
        variants:
          - {k: 3, m: 2}
          - {k: 2, m: 3}
          - {k: 4, m: 2}
        prompt: |
          Find $\int @{m * k^2}x\cos(@{k}x)\,dx$.
        choice:
          show: '$@{it[1]}x\sin @{k}x @{signed(it[2])}\cos @{k}x + C$'
          right: {value: '[m*k, m]'}
          wrong:
            - value: '[m*k, -m]'
              why: That loses one of two minus signs, the one in the parts formula or the one from integrating the sine.
            - value: '[m*k, m*k]'
              why: That divides by @{k} when integrating the cosine, but not again when integrating the sine.
            - value: '[-m*k, -m]'
              why: That takes the antiderivative of the cosine to be a negative sine, which is its derivative.
        verify: 'sameFn(d(x) = slope(F(t) = answer[1]*t*sin(k*t) + answer[2]*cos(k*t), x), g(x) = m*k^2*x*cos(k*x), 0.1, 0.3)'
        steps:
          - title: Choose the factor to differentiate
            text: |
              The linear factor becomes a constant, so take $u = @{m * k^2}x$ and $dv = \cos(@{k}x)\,dx$.
              $$du = @{m * k^2}\,dx, \quad v = \tfrac{1}{@{k}}\sin @{k}x$$
          - title: Trade the integral for a simpler one
            text: |
              The parts formula $uv - \int v\,du$ leaves no $x$ in front of the sine.
              $$@{m * k}x\sin @{k}x - \int @{m * k}\sin @{k}x\,dx$$
          - title: Integrate the sine
            text: |
              Its antiderivative is $-@{m}\cos @{k}x$, and subtracting that makes it positive.
              $$@{m * k}x\sin @{k}x + @{m}\cos @{k}x + C$$
        takeaway: In parts with $\cos kx$, you integrate twice, so the last term is divided by $k^2$.
      - id: parts-from-table
        title: An integral from tabulated values
        skill: 3
        kind: chain
        variants:
          - {b: 4, A: 2, B: 7, p: 5, q: 3}
          - {b: 3, A: 6, B: 1, p: -2, q: 4}
          - {b: 5, A: 3, B: 9, p: 4, q: -1}
        prompt: |
          The function $f$ has a continuous second derivative.

          | $x$ | $f(x)$ | $f'(x)$ |
          |---|---|---|
          | 1 | @{A} | $@{p}$ |
          | @{b} | @{B} | $@{q}$ |

          Find $\int_1^{@{b}} x\,f''(x)\,dx$.
        number:
          answer: b * q - p - (B - A)
          slips:
            - value: b * q - p
              why: That is only the boundary term. The integral of $f'$ still has to be subtracted.
            - value: b * q - p + (B - A)
              why: That adds the second integral. The parts formula subtracts it.
        verify: 'w = b - 1; s = (B - A)/w; near(answer, integrate(g(t) = t*(2*(3*s - 2*p - q)/w + 6*(p + q - 2*s)*(t - 1)/w^2), 1, b))'
        steps:
          - title: Pick parts that lead to tabulated functions
            text: |
              The table has no $f''$, so integrate that factor. With $u = x$ and $v = f'(x)$, the integral is
              $$\Big[x\,f'(x)\Big]_1^{@{b}} - \int_1^{@{b}} f'(x)\,dx$$
          - title: Evaluate the boundary term
            text: |
              Each value of $f'$ is multiplied by its own $x$.
              $$@{b}(@{q}) - 1(@{p}) = @{b * q - p}$$
          - title: Subtract the remaining integral
            text: |
              By the Fundamental Theorem it is $f(@{b}) - f(1)$.
              $$@{b * q - p} - (@{B} - @{A}) = @{b * q - p - (B - A)}$$
        takeaway: Integration by parts can move a derivative off an unknown function, leaving only endpoint values.
      - id: two-linear-factors
        title: A quadratic denominator that factors
        skill: 4
        variants:
          - {a: 3, b: -2, A: 2, B: 3}
          - {a: 1, b: -4, A: 5, B: -2}
          - {a: 5, b: -1, A: 4, B: 3}
        let:
          p: A + B
          q: -A * b - B * a
        prompt: |
          Which is an antiderivative of this function?
          $$\frac{@{poly([p, q])}}{@{poly([1, -a - b, a * b])}}$$
        choice:
          show: '$@{it[1]}\ln|@{poly([1, -it[3]])}| @{signed(it[2])}\ln|@{poly([1, -it[4]])}|$'
          right: {value: '[A, B, a, b]'}
          wrong:
            - value: '[B, A, a, b]'
              why: That swaps the constants. Putting in $x = @{a}$ finds the one that sits over $x - @{a}$.
            - value: '[A, -B, a, b]'
              why: That drops a sign at $x = @{b}$, where the factor $x - @{a}$ equals $@{b - a}$.
            - value: '[p*a + q, p*b + q, a, b]'
              why: That uses the numerator's values at the two zeros without dividing by the other factor.
        verify: 'F(t) = answer[1]*log(t - answer[3]) + answer[2]*log(t - answer[4]); near(F(9) - F(6), integrate(g(t) = ((A + B)*t - A*b - B*a)/(t^2 - (a + b)*t + a*b), 6, 9))'
        steps:
          - title: Factor the denominator
            text: |
              It is $@{factor(a)}@{factor(b)}$, so the function has the form
              $$\frac{A}{x - @{a}} + \frac{B}{x + @{-b}}$$
              Multiplying through by both factors gives
              $$@{poly([p, q])} = A@{factor(b)} + B@{factor(a)}$$
          - title: Make one factor vanish at a time
            text: |
              At $x = @{a}$, the equation is $@{p * a + q} = @{a - b}A$, so $A = @{A}$.

              At $x = @{b}$, it is $@{p * b + q} = @{b - a}B$, so $B = @{B}$.
          - title: Integrate each simple fraction
            text: |
              Each denominator has derivative 1, so the constants carry straight over to the logarithms.
              $$@{A}\ln|x - @{a}| @{signed(B)}\ln|x + @{-b}|$$
        takeaway: The zero of each linear factor isolates the constant that goes over that factor.
      - id: square-times-exponential
        title: A square times an exponential
        skill: 3
        variants:
          - {b: 3}
          - {b: 4}
          - {b: 5}
        prompt: |
          Evaluate $\int_0^{@{b}} x^2e^{-x}\,dx$.
        choice:
          show: '$@{it[1]} @{signed(it[2])}e^{-@{b}}$'
          right: {value: '[2, -(b^2 + 2*b + 2)]'}
          wrong:
            - value: '[-2, b^2 - 2*b + 2]'
              why: That integrates $e^{-x}$ as $e^{-x}$ each time, without its minus sign.
            - value: '[-2, -(b^2 + 2*b - 2)]'
              why: That gets the sign of the last term wrong in the second round. The integral of $2e^{-x}$ is $-2e^{-x}$.
            - value: '[1, -(b^2 + b + 1)]'
              why: That drops the 2 from $du = 2x\,dx$ on the way into the second round.
        verify: 'near(answer[1] + answer[2]*exp(-b), integrate(f(t) = t^2*exp(-t), 0, b))'
        steps:
          - title: Lower the power once
            text: |
              Take $u = x^2$ and $v = -e^{-x}$. The minus in $v$ cancels the minus in the parts formula.
              $$-x^2e^{-x} + \int 2xe^{-x}\,dx$$
          - title: Lower it again
            text: |
              In the new integral take $u = 2x$, with the same $v$.
              $$\begin{aligned} &-2xe^{-x} + \int 2e^{-x}\,dx \\ &= -2xe^{-x} - 2e^{-x} \end{aligned}$$
          - title: Collect the terms and use the limits
            text: |
              The antiderivative is $-(x^2 + 2x + 2)e^{-x}$, which is $-2$ at $x = 0$, not zero.
              $$-@{b^2 + 2 * b + 2}e^{-@{b}} - (-2) = 2 - @{b^2 + 2 * b + 2}e^{-@{b}}$$
        takeaway: A polynomial of degree $n$ times an exponential needs $n$ rounds of parts.
      - id: arctangent-alone
        title: Integrating an inverse tangent
        skill: 3
        kind: chain
        variants:
          - {k: 4}
          - {k: 6}
          - {k: 8}
        prompt: |
          What is the value of this integral?
          $$\int_0^{@{k}} \arctan\left(\frac{x}{@{k}}\right)dx$$
        choice:
          show: '$@{pifrac(k, 4)} @{signed(it[1])}\ln @{it[2]}$'
          right: {value: '[-k/2, 2]'}
          wrong:
            - value: '[-k, 2]'
              why: That misses the factor $\tfrac12$ when substituting for $x^2 + @{k^2}$, whose derivative is $2x$.
            - value: '[k/2, 2]'
              why: That adds the second integral. The result would exceed the width @{k} times the greatest height $\pi/4$.
            - value: '[-k/2, 2*k^2]'
              why: That assumes the logarithm is zero at the lower limit, where it is $\ln @{k^2}$.
        verify: 'near(k*pi/4 + answer[1]*log(answer[2]), integrate(f(t) = atan(t/k), 0, k))'
        steps:
          - title: Treat the integrand as a product with 1
            text: |
              The arctangent has an algebraic derivative, so let it be $u$, with $dv = dx$ and $v = x$.
              $$du = \frac{1/@{k}}{1 + x^2/@{k^2}}\,dx = \frac{@{k}\,dx}{x^2 + @{k^2}}$$
          - title: Evaluate the boundary term
            text: |
              The product $x\arctan(x/@{k})$ is 0 at the lower limit and $@{k}\arctan 1$ at the upper one. That leaves
              $$@{pifrac(k, 4)} - \int_0^{@{k}} \frac{@{k}x}{x^2 + @{k^2}}\,dx$$
          - title: Substitute in the remaining integral
            text: |
              With $w = x^2 + @{k^2}$, we have $x\,dx = \tfrac12\,dw$.
              $$@{k / 2}\int_{@{k^2}}^{@{2 * k^2}} \frac{dw}{w} = @{k / 2}\ln 2$$
              So the value is $@{pifrac(k, 4)} - @{k / 2}\ln 2$.
        takeaway: A lone logarithm or inverse trigonometric function is integrated by parts with $dv = dx$.
      - id: integral-that-returns
        title: An exponential times a sine
        skill: 3
        kind: chain
        variants:
          - {k: 2}
          - {k: 3}
          - {k: 4}
        prompt: |
          Find the value of $I = \int_0^{\pi} e^{@{k}x}\sin x\,dx$.
        choice:
          show: '$\dfrac{e^{@{k}\pi} @{signed(it[1])}}{@{it[2]}}$'
          right: {value: '[1, k^2 + 1]'}
          wrong:
            - value: '[-1, k^2 + 1]'
              why: That mishandles the lower limit. The boundary term is $-1$ there, and subtracting it adds 1.
            - value: '[1, k + 1]'
              why: That brings down the factor @{k} only once. The exponential is differentiated in both rounds.
            - value: '[1, 1 - k^2]'
              text: $-\dfrac{e^{@{k}\pi} + 1}{@{k^2 - 1}}$
              why: That brings $I$ back with the wrong sign. The integrand is never negative on $[0, \pi]$, so $I$ is positive.
        verify: 'near((exp(k*pi) + answer[1]) / answer[2], integrate(f(t) = exp(k*t)*sin(t), 0, pi), 1e-7)'
        steps:
          - title: Integrate by parts once
            text: |
              Take $u = e^{@{k}x}$ and $v = -\cos x$. The boundary term $-e^{@{k}x}\cos x$ goes from $-1$ to $e^{@{k}\pi}$, so
              $$I = e^{@{k}\pi} + 1 + @{k}J$$
              where $J = \int_0^{\pi} e^{@{k}x}\cos x\,dx$.
          - title: Repeat with the same choice of u
            text: |
              Now $v = \sin x$, which is zero at both limits.
              $$\begin{aligned} J &= 0 - @{k}\int_0^{\pi} e^{@{k}x}\sin x\,dx \\ &= -@{k}I \end{aligned}$$
          - title: Solve for the integral
            text: |
              The original integral has come back, so treat it as an unknown.
              $$\begin{aligned} I &= e^{@{k}\pi} + 1 - @{k^2}I \\ I &= \frac{e^{@{k}\pi} + 1}{@{k^2 + 1}} \end{aligned}$$
        takeaway: When parts reproduces the original integral, move it to the other side and divide.
      - id: substitution-then-fractions
        title: An exponential in the denominator
        skill: 4
        kind: chain
        variants:
          - {c: 2, m: 3}
          - {c: 3, m: 2}
          - {c: 4, m: 3}
        let:
          R: m * (1 + c) / (m + c)
        prompt: |
          Evaluate
          $$\int_0^{\ln @{m}} \frac{@{c}}{e^x + @{c}}\,dx$$
        choice:
          show: '$@{coef(it[1])}\ln @{frac(it[2])}$'
          right: {value: '[1, R]'}
          wrong:
            - value: '[c, (m + c)/(1 + c)]'
              why: That takes the logarithm of the bottom directly, which would need its derivative $e^x$ on top.
            - value: '[1, m/(m + c)]'
              why: That drops the lower limit. At $u = 1$ the term $\ln u$ is zero, but $\ln(u + @{c})$ is not.
            - value: '[1, m*(m + c)/(1 + c)]'
              why: That adds the two partial fractions. Their constants are $1$ and $-1$.
        verify: 'near(answer[1]*log(answer[2]), integrate(f(t) = c/(exp(t) + c), 0, log(m)))'
        steps:
          - title: Substitute to get a rational function
            text: |
              Let $u = e^x$. Then $dx = du/u$, and $u$ runs from 1 to @{m}.
              $$\int_1^{@{m}} \frac{@{c}}{u(u + @{c})}\,du$$
          - title: Split the fraction
            text: |
              In $@{c} = A(u + @{c}) + Bu$, putting $u = 0$ gives $A = 1$, and $u = -@{c}$ gives $B = -1$. The integrand is
              $$\frac{1}{u} - \frac{1}{u + @{c}}$$
          - title: Integrate and combine the logarithms
            text: |
              An antiderivative is $\ln\frac{u}{u + @{c}}$. A difference of logarithms is the logarithm of a quotient.
              $$\ln\frac{@{m}}{@{m + c}} - \ln\frac{1}{@{1 + c}} = \ln @{frac(R)}$$
        takeaway: Substituting $u = e^x$ puts an extra factor of $u$ in the denominator, which often sets up partial fractions.
  - id: improper-integrals
    title: Improper Integrals
    cards:
      - title: Replace infinity with a limit
        text: |
          Integrate up to a finite $b$, then let $b$ grow. If the result has a finite limit, the integral **converges** to it. Otherwise it **diverges**.
          $$\begin{aligned} \int_0^{\infty} e^{-2x}\,dx &= \lim_{b \to \infty} \frac{1 - e^{-2b}}{2} \\ &= \frac{1}{2} \end{aligned}$$
          If the antiderivative is a difference of logarithms, combine them into one **before** taking the limit, since $\infty - \infty$ decides nothing.
      - title: Approach an asymptote from one side
        text: |
          An integral is also improper where its integrand is unbounded. Stop short of that point and take a one-sided limit.
          $$\int_0^1 \frac{dx}{\sqrt{x}} = \lim_{a \to 0^+} (2 - 2\sqrt{a}) = 2$$
          If the asymptote is **inside** the interval, split the integral there. The whole converges only if both parts do. So always look for zeros of the denominator before using the Fundamental Theorem.
      - title: Two benchmarks with opposite rules
        text: |
          Far out, a power must shrink quickly enough:
          $$\int_1^{\infty} \frac{dx}{x^q} \text{ converges for } q > 1$$
          Near zero, it must blow up slowly enough:
          $$\int_0^1 \frac{dx}{x^q} \text{ converges for } q < 1$$
          Each diverges for all other $q$. At $q = 1$ both diverge, because $\ln x$ is unbounded in both directions. A logarithm is weaker than any power, though: for $q > 0$, L'Hospital's rule shows that $x^q\ln x \to 0$ as $x \to 0^+$.
    problems:
      - id: asymptote-at-upper-limit
        title: An asymptote at the upper limit
        skill: 6
        variants:
          - {a: 3, k: 4}
          - {a: 5, k: 6}
          - {a: 4, k: 10}
        prompt: |
          This improper integral converges. Find its value.
          $$\int_0^{@{a}} \frac{@{k}x}{\sqrt{@{a^2} - x^2}}\,dx$$
        number:
          answer: k * a
          slips:
            - value: 2 * k * a
              why: That misses the factor $\tfrac12$ in $x\,dx = -\tfrac12\,du$.
            - value: -k * a
              why: That loses the minus sign in $du = -2x\,dx$. A positive integrand cannot have a negative integral.
        verify: 'near(answer, integrate(f(s) = k*(a - s)/sqrt(s*(2*a - s)), 0, a), 1e-4)'
        steps:
          - title: Locate the trouble
            text: |
              The denominator is zero at $x = @{a}$. So integrate from 0 to $b$, and then let $b \to @{a}^-$.
          - title: Find an antiderivative
            text: |
              With $u = @{a^2} - x^2$, we have $x\,dx = -\tfrac12\,du$.
              $$-@{k / 2}\int u^{-1/2}\,du = -@{k}\sqrt{u} + C$$
          - title: Take the one-sided limit
            text: |
              At $x = 0$ the root equals @{a}, so the integral up to $b$ is
              $$@{k * a} - @{k}\sqrt{@{a^2} - b^2}$$
              The root approaches 0, which leaves @{k * a}.
        takeaway: An unbounded integrand can have a finite integral, when its antiderivative has a finite limit.
      - id: tail-by-substitution
        title: An infinite tail
        skill: 5
        variants:
          - {c: 3}
          - {c: 4}
          - {c: 7}
        prompt: |
          What is the value of this integral, if it converges?
          $$\int_1^{\infty} \frac{x^2}{(x^3 + @{c})^2}\,dx$$
        choice:
          show: '$@{frac(it)}$'
          right: {value: 1 / (3 * (1 + c))}
          wrong:
            - value: 1 / (1 + c)
              why: That leaves out the factor $\tfrac13$ that comes from $du = 3x^2\,dx$.
            - value: 1 / 3
              why: That keeps the lower limit 1 after changing to $u$. When $x = 1$, $u$ is @{1 + c}.
            - value: Infinity
              text: It diverges
              why: That would follow from a logarithm, but the bottom is squared. For large $x$ the integrand is like $1/x^4$.
        verify: 'abs(answer - integrate(f(t) = t^2/(t^3 + c)^2, 1, Infinity)) < 1e-6'
        steps:
          - title: Substitute for the inner expression
            text: |
              The top is a multiple of the derivative of $u = x^3 + @{c}$, since $x^2\,dx = \tfrac13\,du$. The new lower limit is @{1 + c}, and $u \to \infty$ with $x$.
          - title: Integrate up to a finite bound
            text: |
              The power $u^{-2}$ has the antiderivative $-1/u$.
              $$\frac{1}{3}\int_{@{1 + c}}^{b} \frac{du}{u^2} = \frac{1}{3}\left(\frac{1}{@{1 + c}} - \frac{1}{b}\right)$$
          - title: Let the bound grow
            text: |
              As $b \to \infty$, the term $1/b$ approaches 0, so the integral converges to $@{frac(1, 3 * (1 + c))}$.
        takeaway: In an improper integral, a substitution changes the finite limit even when the infinite one stays infinite.
      - id: cube-root-across-asymptote
        title: A root in the denominator
        skill: 6
        variants:
          - {a: 1, l: 1, r: 2}
          - {a: 3, l: 2, r: 3}
          - {a: 2, l: 1, r: 3}
        prompt: |
          Evaluate this integral, or decide that it diverges.
          $$\int_{@{a - l^3}}^{@{a + r^3}} \frac{dx}{\sqrt[3]{(x - @{a})^2}}$$
        choice:
          show: '$@{it}$'
          right: {value: 3 * (l + r)}
          wrong:
            - value: 3 * (r - l)
              why: That takes the cube root of $@{-l^3}$ as positive, so the left part is subtracted.
            - value: 3 * r
              why: That covers only the part to the right of the asymptote.
            - value: Infinity
              text: It diverges
              why: An asymptote does not force divergence. The exponent $2/3$ is below 1, so both sides have finite area.
        verify: 'f(s) = s^(-2/3); abs(answer - integrate(f, 0, l^3) - integrate(f, 0, r^3)) < 0.01'
        steps:
          - title: Look for a zero of the denominator
            text: |
              The integrand $(x - @{a})^{-2/3}$ is unbounded at $x = @{a}$, inside the interval. Split the integral there.
          - title: Test the antiderivative near that point
            text: |
              On either side, the power rule gives
              $$F(x) = 3\sqrt[3]{x - @{a}}$$
              It approaches 0 from both sides of @{a}, so both parts converge.
          - title: Add the two parts
            text: |
              The left part is $0 - 3(-@{l}) = @{3 * l}$, and the right part is $3(@{r}) - 0 = @{3 * r}$.
              $$@{3 * l} + @{3 * r} = @{3 * (l + r)}$$
        takeaway: Split at an interior asymptote, and add the parts only after both have been shown to converge.
      - id: hidden-asymptote
        title: A rational integrand on a finite interval
        skill: 6
        kind: chain
        variants:
          - {a: 1, n: 2}
          - {a: 2, n: 3}
          - {a: 3, n: 4}
        prompt: |
          Which describes this integral?
          $$\int_0^{@{a * n}} \frac{2x}{x^2 - @{a^2}}\,dx$$
        choice:
          right: It diverges
          wrong:
            - text: It equals $\ln @{n^2 - 1}$
              why: That uses the Fundamental Theorem straight across $x = @{a}$, where the integrand is unbounded.
            - text: It equals $2\ln @{n^2 - 1}$
              why: That ignores the asymptote at $x = @{a}$, and also keeps a 2 that is already part of $du$.
            - text: It equals $0$
              why: That lets the infinite areas on the two sides of $x = @{a}$ cancel. Each side must converge by itself.
        steps:
          - title: Check that the integrand is continuous
            text: |
              It is not: the denominator is zero at $x = @{a}$, which lies between 0 and @{a * n}. The integral must be split there.
          - title: Integrate up to the asymptote
            text: |
              The top is the derivative of the bottom. For $0 < b < @{a}$, the integral from 0 to $b$ is
              $$\ln|b^2 - @{a^2}| - \ln @{a^2}$$
          - title: Take the one-sided limit
            text: |
              As $b \to @{a}^-$, the first logarithm's input approaches 0, so this approaches $-\infty$. One divergent part makes the whole integral diverge, whatever the other part does.
        takeaway: An ordinary-looking integral can hide an asymptote, so find the zeros of the denominator first.
      - id: exponents-for-two-integrals
        title: One exponent in two integrals
        skill: 5
        kind: chain
        variants:
          - {a: 2, b: 3}
          - {a: 3, b: 1}
          - {a: 4, b: 2}
        prompt: |
          What are all values of $p$ for which **both** integrals converge?
          $$\int_1^{\infty} \frac{dx}{x^{@{a}p}} \qquad \int_0^1 \frac{@{b == 1 ? "x" : tex("x^b")}}{x^p}\,dx$$
        choice:
          right: {value: '"x > 1/a and x < b + 1"', text: '$\frac{1}{@{a}} < p < @{b + 1}$'}
          wrong:
            - value: '"x > b + 1"'
              text: $p > @{b + 1}$
              why: That asks for an exponent above 1 in both. Near 0, the exponent in the denominator must be below 1.
            - value: '"x > 1/a and x <= b"'
              text: $\frac{1}{@{a}} < p \le @{b}$
              why: That requires the integrand to be bounded near 0. It may blow up, as long as it does so more slowly than $1/x$.
            - value: '"x >= 1/a and x <= b + 1"'
              text: $\frac{1}{@{a}} \le p \le @{b + 1}$
              why: At each of these endpoints one integrand is $1/x$, whose integral diverges.
        verify: 'far(q) = integrate(f(t) = t^(-a*q), 2, 4) < 0.999*integrate(g(t) = t^(-a*q), 1, 2); close(q) = integrate(u(t) = t^(b - q), 0.25, 0.5) < 0.999*integrate(w(t) = t^(b - q), 0.5, 1); countOf(ok(j) = at(answer, j/4) == (far(j/4) and close(j/4)), 0, 20) == 21'
        steps:
          - title: Find the condition for the infinite interval
            text: |
              An antiderivative is a multiple of $x^{1 - @{a}p}$, which has a finite limit at infinity when its exponent is negative.
              $$@{a}p > 1 \quad\Rightarrow\quad p > \frac{1}{@{a}}$$
          - title: Find the condition near zero
            text: |
              This integrand is $x^{@{b} - p}$. Its antiderivative is a multiple of $x^{@{b + 1} - p}$, which has a finite limit at 0 when its exponent is positive.
              $$@{b + 1} - p > 0 \quad\Rightarrow\quad p < @{b + 1}$$
          - title: Check the borderline values and combine
            text: |
              At $p = 1/@{a}$ or $p = @{b + 1}$, one integrand is $1/x$ and gives an unbounded logarithm. So both converge exactly for
              $$\frac{1}{@{a}} < p < @{b + 1}$$
        takeaway: For $1/x^q$, a tail at infinity needs $q > 1$, and a spike at zero needs $q < 1$.
      - id: logarithm-near-zero
        title: A logarithm over a root near zero
        skill: 6
        kind: chain
        variants:
          - {r: 2}
          - {r: 3}
          - {r: 5}
        prompt: |
          Find the value of this integral, if it has one.
          $$\int_0^{@{r^2}} \frac{\ln x}{\sqrt{x}}\,dx$$
        choice:
          show: '$@{2 * r}\ln @{r^2} @{signed(it)}$'
          right: {value: -4 * r}
          wrong:
            - value: -2 * r
              why: That integrates $2/\sqrt{x}$ as $2\sqrt{x}$. Dividing by the new exponent doubles it again.
            - value: 4 * r
              why: That adds the integral of $v\,du$ to the boundary term in place of subtracting it.
            - value: Infinity
              text: It diverges
              why: The factor $\ln x$ is unbounded at 0, but $\sqrt{x}\ln x$ still approaches 0.
        verify: 'abs(2*r*log(r^2) + answer - integrate(f(t) = log(t)/sqrt(t), 0, r^2)) < 0.001'
        steps:
          - title: Find an antiderivative by parts
            text: |
              Take $u = \ln x$ and $v = 2\sqrt{x}$, so that the logarithm disappears from the new integral.
              $$\begin{aligned} F(x) &= 2\sqrt{x}\ln x - \int \frac{2\,dx}{\sqrt{x}} \\ &= 2\sqrt{x}\ln x - 4\sqrt{x} \end{aligned}$$
          - title: Take the limit at the asymptote
            text: |
              As $x \to 0^+$, the product $\sqrt{x}\ln x$ is indeterminate. Write it as $(\ln x)/x^{-1/2}$ and use L'Hospital's rule.
              $$\frac{1/x}{-\frac12 x^{-3/2}} = -2\sqrt{x} \to 0$$
              So $F(x) \to 0$, and the integral converges.
          - title: Evaluate at the upper limit
            text: |
              With $\sqrt{@{r^2}} = @{r}$,
              $$F(@{r^2}) - 0 = @{2 * r}\ln @{r^2} - @{4 * r}$$
        takeaway: A positive power of $x$ overpowers $\ln x$ at zero, so their product contributes nothing there.
      - id: logarithms-at-infinity
        title: Two linear factors on an infinite interval
        skill: 5
        kind: chain
        variants:
          - {k: 2, c: 3}
          - {k: 3, c: 4}
          - {k: 5, c: 2}
        prompt: |
          Evaluate this integral, or decide that it diverges.
          $$\int_0^{\infty} \frac{@{k * c - 1}}{(@{k}x + 1)(x + @{c})}\,dx$$
        choice:
          show: '$\ln @{frac(it)}$'
          right: {value: k * c}
          wrong:
            - value: c
              why: That takes the antiderivative's limit at infinity to be 0. The ratio inside the logarithm approaches @{k}, not 1.
            - value: k
              why: That is the limit at infinity alone. The antiderivative is not zero at $x = 0$.
            - value: Infinity
              text: It diverges
              why: Each partial fraction diverges alone, but their difference shrinks like $1/x^2$ and converges.
        verify: 'abs(log(answer) - integrate(f(t) = (k*c - 1)/((k*t + 1)*(t + c)), 0, Infinity)) < 1e-4'
        steps:
          - title: Split the integrand
            text: |
              Solve $@{k * c - 1} = A(x + @{c}) + B(@{k}x + 1)$. At $x = -@{c}$ it gives $B = -1$, and the $x$ terms cancel only if $A = @{k}$.
              $$\frac{@{k}}{@{k}x + 1} - \frac{1}{x + @{c}}$$
          - title: Write the antiderivative as one logarithm
            text: |
              Each top is the derivative of its bottom. The two logarithms both grow without bound, so combine them before taking a limit.
              $$F(x) = \ln\frac{@{k}x + 1}{x + @{c}}$$
          - title: Evaluate at both ends
            text: |
              As $x \to \infty$, the fraction approaches @{k}. At $x = 0$ it is $1/@{c}$.
              $$\ln @{k} - \ln\frac{1}{@{c}} = \ln @{k * c}$$
        takeaway: Combine logarithms before letting the bound go to infinity, and do not assume that the limit is zero.
