skills:
  - Estimate an integral with the trapezoidal rule and control its error
  - Estimate an integral with Simpson's rule and predict its error
  - Evaluate an integral over an infinite interval
  - Evaluate an integral whose integrand is unbounded
  - Find the exponents that make an improper integral converge
  - Decide whether an improper integral converges by comparison
lessons:
  - id: trapezoids-and-parabolas
    title: Trapezoids and Parabolas
    cards:
      - title: The trapezoidal rule
        text: |
          Cut $[a, b]$ into $n$ subintervals of width $h = (b - a)/n$, and join the $n + 1$ points of the graph with chords. Each interior height belongs to two trapezoids, so the weights are $1, 2, \ldots, 2, 1$.
          $$T_n = \frac{h}{2}(y_0 + 2y_1 + \cdots + y_n)$$
          For $\int_0^2 x^3\,dx$ with $n = 2$, this gives $\tfrac12(0 + 2 + 8) = 5$. The true value is 4. Chords lie above a concave up graph, so the estimate is too high.
        figures:
          - alt: Two chords join (0, 0), (1, 1) and (2, 8). Both lie above the curve y = x³.
            plot: |
              x 0..2.2 "x" step=1
              y 0..9 "y" step=4
              axes height=130 nogrid
              line 0,0 1,1 2,8 fill orange
              fn x^3 on=0..2 blue
              point 1,1
              point 2,8
      - title: Simpson's rule
        text: |
          Simpson's rule fits a parabola over each **pair** of subintervals, so $n$ must be even. The weights run $1, 4, 2, 4, \ldots, 4, 1$, and the weighted sum is multiplied by $h/3$.

          For $\int_0^2 x^3\,dx$ with $n = 2$, the heights are 0, 1 and 8.
          $$S_2 = \tfrac13(0 + 4 \cdot 1 + 8) = 4$$
          That is the true value, and it is no accident: the rule is exact for every polynomial of degree 3 or less.
      - title: How large the error can be
        text: |
          If $|f''| \le K$ on the whole interval, the trapezoidal rule's error is at most
          $$\frac{K(b - a)^3}{12n^2}$$
          If $|f^{(4)}| \le M$, the error of Simpson's rule is at most
          $$\frac{M(b - a)^5}{180n^4}$$
          For $x^3$ on $[0, 2]$, the second derivative $6x$ reaches $K = 12$. With $n = 2$ the trapezoidal bound is 2, and the actual error of 1 is within it.
    problems:
      - id: four-trapezoids
        title: An estimate from four trapezoids
        skill: 1
        variants:
          - {c: 1}
          - {c: 4}
          - {c: 9}
        let:
          Y: map([0, 0.5, 1, 1.5, 2], f(t) = sqrt(c + t^3))
          W: 2 * sum(Y) - Y[1] - Y[5]
        prompt: |
          Use the trapezoidal rule with $n = 4$ subintervals to estimate
          $$\int_0^2 \sqrt{@{c} + x^3}\,dx$$
        number:
          answer: W / 4
          decimals: 3
          slips:
            - value: W / 2
              why: That multiplies the weighted sum by $h$. Averaging each trapezoid's two heights makes the factor $h/2$.
            - value: sum(Y) / 4
              why: That counts each interior height once, though it belongs to two trapezoids.
        verify: 'g(t) = sqrt(c + t^3); near(answer, sumOf(s(j) = integrate(q(u) = g((j - 1)/2) + 2*u*(g(j/2) - g((j - 1)/2)), 0, 0.5), 1, 4))'
        steps:
          - title: Find the width and the heights
            text: |
              Four subintervals have width $h = 0.5$ and need five points.

              | $x$ | Height | Weight |
              |---|---|---|
              | 0 | @{fix(Y[1], 4)} | 1 |
              | 0.5 | @{fix(Y[2], 4)} | 2 |
              | 1 | @{fix(Y[3], 4)} | 2 |
              | 1.5 | @{fix(Y[4], 4)} | 2 |
              | 2 | @{fix(Y[5], 4)} | 1 |
          - title: Form the weighted sum
            text: |
              The two end heights count once, and the three shared ones count twice.
              $$@{fix(Y[1] + Y[5], 4)} + 2(@{fix(Y[2] + Y[3] + Y[4], 4)}) \approx @{fix(W, 3)}$$
          - title: Multiply by half the width
            text: |
              Here $h/2 = 0.25$.
              $$T_4 \approx 0.25 \times @{fix(W, 3)} \approx @{fix(W / 4, 3)}$$
        takeaway: With $n$ subintervals there are $n + 1$ heights, and only the two at the ends are not doubled.
      - id: pond-by-simpson
        title: The area of a pond
        skill: 2
        variants:
          - {h: 6, Y: [8, 13, 15, 11, 7]}
          - {h: 3, Y: [5, 7, 10, 9, 6]}
          - {h: 9, Y: [12, 16, 21, 18, 14]}
        let:
          O: Y[1] + Y[3] + Y[5]
          E: Y[2] + Y[4]
        prompt: |
          A pond is @{6 * h} m long, and its width is zero at both ends. At five points that divide its length equally, the widths in order are @{Y[1]}, @{Y[2]}, @{Y[3]}, @{Y[4]} and @{Y[5]} m. Estimate its area by Simpson's rule, using all the data.
        number:
          answer: h * (4 * O + 2 * E) / 3
          unit: m²
          slips:
            - value: h * (2 * O + 4 * E) / 3
              why: That swaps the weights 4 and 2. The zero at the end has weight 1, so the first measured width has weight 4.
            - value: h * (O + E)
              why: That weights all the interior widths equally, which is the trapezoidal rule.
            - value: 1.2 * h * (4 * O + 2 * E) / 3
              why: That divides the length by 5. Five interior points make six subintervals.
        verify: 'Z = concat([0], Y, [0]); near(answer, h*sumOf(s(j) = integrate(q(u) = Z[2*j - 1]*u*(u - 1)/2 + Z[2*j]*(1 - u^2) + Z[2*j + 1]*u*(u + 1)/2, -1, 1), 1, 3))'
        steps:
          - title: Count the subintervals
            text: |
              The area is the integral of the width along the pond. With the two ends there are seven widths, so $n = 6$, which is even as required. The spacing is $h = @{6 * h}/6 = @{h}$ m.
          - title: Weight the widths
            text: |
              The pattern is $1, 4, 2, 4, 2, 4, 1$, and the two zeros take the 1s.
              $$\begin{aligned} &4(@{Y[1]} + @{Y[3]} + @{Y[5]}) = @{4 * O} \\ &2(@{Y[2]} + @{Y[4]}) = @{2 * E} \end{aligned}$$
          - title: Multiply by a third of the spacing
            text: |
              A width times a spacing is an area.
              $$\frac{@{h}}{3}(@{4 * O} + @{2 * E}) = @{h * (4 * O + 2 * E) / 3}\ \text{m}^2$$
        takeaway: A height of zero still takes its place in Simpson's pattern of weights.
      - id: trapezoids-for-accuracy
        title: How many trapezoids are enough
        skill: 1
        kind: chain
        variants:
          - {a: 1, b: 3, E: 0.001}
          - {a: 2, b: 5, E: 0.001}
          - {a: 2, b: 6, E: 0.0005}
        let:
          K: 1 / a^2
          Q: K * (b - a)^3 / (12 * E)
        prompt: |
          The trapezoidal rule's error on $[a, b]$ is at most $K(b - a)^3/(12n^2)$, where $K$ is the maximum of $|f''|$ there. What is the least $n$ for which this bound is below @{E} for $\int_{@{a}}^{@{b}} \ln x\,dx$?
        number:
          answer: ceil(sqrt(Q))
          slips:
            - value: floor(sqrt(Q))
              why: That rounds down, which leaves the bound slightly above @{E}.
            - value: ceil(sqrt(Q) * a / b)
              why: That takes $K$ at $x = @{b}$, where $|f''|$ is smallest.
            - value: ceil(Q)
              why: That is the size that $n^2$ must reach. It still needs a square root.
        verify: 'M = max(map(a:0.25:b, g(u) = abs(slope(f(t) = log(t), u, 2)))); M*(b - a)^3/(12*answer^2) < E and M*(b - a)^3/(12*(answer - 1)^2) > E'
        steps:
          - title: Find where the graph bends most
            text: |
              For $f(x) = \ln x$, we have $|f''(x)| = 1/x^2$. This decreases, so its maximum is at the left end, $K = @{K}$.
          - title: Require the bound to be small enough
            text: |
              The interval has length @{b - a}. Solving the inequality for $n^2$,
              $$n^2 > \frac{@{K} \times @{b - a}^3}{12 \times @{E}} \approx @{fix(Q, 1)}$$
          - title: Take the root and round the safe way
            text: |
              The square root is about @{fix(sqrt(Q), 2)}. More subintervals make the bound smaller, so round up to $n = @{ceil(sqrt(Q))}$.
        takeaway: An error guarantee uses the derivative's worst value, and its $n$ is always rounded up.
      - id: simpson-on-quartic
        title: Simpson's rule on a quartic
        skill: 2
        kind: chain
        variants:
          - {k: 5, c: 1}
          - {k: 15, c: 2}
          - {k: 30, c: 1}
        prompt: |
          Let $f(x) = @{k}x^4 + p(x)$, where $p$ is an unknown cubic polynomial. Simpson's rule with $n = 2$ gives the estimate $S$ for $I = \int_{-@{c}}^{@{c}} f(x)\,dx$. What is $S - I$?
        choice:
          show: '$@{frac(it)}$'
          right: {value: 4 * k * c^5 / 15}
          wrong:
            - value: '0'
              why: Simpson's rule is exact through degree 3, but not for a fourth power.
            - value: 3 * k * c^5 / 5
              why: That uses the weights $1, 2, 1$ with the factor $h/2$, which gives the trapezoidal rule's error.
            - value: Infinity
              text: It depends on $p$
              why: The cubic changes $S$ and $I$ by exactly the same amount, so it drops out of their difference.
        verify: 'f(t) = k*t^4 + 2*t^3 - 7*t^2 + t + 3; abs(answer - (c/3*(f(-c) + 4*f(0) + f(c)) - integrate(f, -c, c))) < 1e-5'
        steps:
          - title: Decide which terms can cause an error
            text: |
              Both $S$ and $I$ can be worked out term by term. Simpson's rule is exact for any cubic, so only $@{k}x^4$ matters.
          - title: Apply the rule to that term
            text: |
              The points are $-@{c}$, 0 and @{c}, with $h = @{c}$.
              $$\frac{@{c}}{3}(@{k * c^4} + 4 \cdot 0 + @{k * c^4}) = @{frac(2 * k * c^5, 3)}$$
          - title: Subtract its true integral
            text: |
              The antiderivative $@{coef(k / 5, "x^5")}$ changes by @{2 * k * c^5 / 5} over the interval.
              $$S - I = @{frac(2 * k * c^5, 3)} - @{2 * k * c^5 / 5} = @{frac(4 * k * c^5, 15)}$$
        takeaway: Simpson's error comes from the fourth derivative, so terms of degree 3 or less never affect it.
      - id: improve-two-estimates
        title: A better value from two estimates
        skill: 1
        kind: chain
        variants:
          - {A: 7.46, B: 7.22}
          - {A: 3.15, B: 3.33}
          - {A: 12.84, B: 12.48}
        let:
          E: round((A - B) / 3, 6)
        prompt: |
          The trapezoidal rule gives $T_4 = @{A}$ and $T_8 = @{B}$ for a certain integral. Assume that the error $T_n - I$ is exactly proportional to $1/n^2$. Find the integral's value $I$.
        number:
          answer: round(B - E, 6)
          slips:
            - value: (A + B) / 2
              why: That averages the estimates, but both err on the same side, so the true value is not between them.
            - value: 2 * B - A
              why: That assumes doubling $n$ halves the error. With $1/n^2$, it divides the error by 4.
        verify: 'near((A - answer)*16, (B - answer)*64)'
        steps:
          - title: Relate the two errors
            text: |
              Doubling $n$ divides $1/n^2$ by 4. So if $T_8$ has the error $E$, then $T_4$ has the error $4E$.
              $$\begin{aligned} I + 4E &= @{A} \\ I + E &= @{B} \end{aligned}$$
          - title: Subtract to find the error
            text: |
              The unknown integral cancels, leaving $3E$.
              $$E = \frac{@{A} - @{B}}{3} = @{E}$$
          - title: Correct the better estimate
            text: |
              Removing its error continues the trend from $T_4$ to $T_8$.
              $$I = @{B} - @{par(E)} = @{round(B - E, 6)}$$
        takeaway: When you know how an error shrinks, the gap between two estimates tells you how much error is left.
  - id: evaluating-improper-integrals
    title: Evaluating Improper Integrals
    cards:
      - title: Stop short, then take a limit
        text: |
          An integral is **improper** if its interval is infinite or its integrand is unbounded. Integrate over a safe interval, then move its end toward the trouble. The integral **converges** if the limit is finite, and **diverges** otherwise.
          $$\int_2^b \frac{dx}{x^2} = \frac12 - \frac1b$$
          This approaches $\tfrac12$ as $b \to \infty$. In the same way,
          $$\int_t^8 \frac{dx}{\sqrt[3]{x}} = 6 - \tfrac32 t^{2/3}$$
          approaches 6 as $t \to 0^+$, although the integrand blows up there.
      - title: One trouble spot at a time
        text: |
          If there is trouble at both ends, or inside the interval, split the integral so that each piece has just one bad end. The whole converges only if **every** piece does. Infinite pieces are never allowed to cancel.

          For $\int_{-1}^{1} x^{-2}\,dx$, plugging the limits into $-1/x$ gives $-2$, which is absurd for a positive integrand. The piece from $t$ to 1 equals $1/t - 1$, which is unbounded as $t \to 0^+$. So the integral diverges.
    problems:
      - id: logarithmic-tail
        title: A tail with a power of a logarithm
        skill: 3
        variants:
          - {p: 3, m: 2}
          - {p: 4, m: 2}
          - {p: 3, m: 3}
        prompt: |
          Evaluate this integral, or decide that it diverges.
          $$\int_{e^@{m}}^{\infty} \frac{dx}{x(\ln x)^@{p}}$$
        choice:
          show: '$@{frac(it)}$'
          right: {value: 1 / ((p - 1) * m^(p - 1))}
          wrong:
            - value: 1 / m^(p - 1)
              why: That raises the exponent to $@{1 - p}$ without dividing by its size.
            - value: 1 / ((p + 1) * m^(p + 1))
              why: That moves the exponent from $-@{p}$ to $-@{p + 1}$. Integrating adds 1 to it.
            - value: Infinity
              text: It diverges
              why: That judges by the $1/x$ alone. A logarithm raised to a power above 1 is enough to make the area finite.
        verify: 'abs(answer - integrate(f(u) = u^(-p), m, Infinity)) < 1e-6'
        steps:
          - title: Look for a function and its derivative
            text: |
              With $u = \ln x$, the factor $dx/x$ is $du$. The lower limit becomes @{m}, and $u \to \infty$ as $x$ does.
          - title: Integrate up to a finite bound
            text: |
              By the power rule,
              $$\int_{@{m}}^{b} u^{-@{p}}\,du = \frac{1}{@{p - 1}}\left(\frac{1}{@{m^(p - 1)}} - \frac{1}{b^@{p - 1}}\right)$$
          - title: Send the bound to infinity
            text: |
              The term $1/b^@{p - 1}$ approaches 0, so the integral converges to $@{frac(1, (p - 1) * m^(p - 1))}$.
        takeaway: Substituting $u = \ln x$ turns a tail with $dx/x$ into an ordinary power.
      - id: spike-at-lower-limit
        title: An integrand that blows up at one end
        skill: 4
        variants:
          - {a: 2, r: 3}
          - {a: 5, r: 3}
          - {a: 4, r: 6}
        prompt: |
          Find the value of this convergent improper integral.
          $$\int_{@{a}}^{@{a + r^2}} \frac{x}{\sqrt{x - @{a}}}\,dx$$
        number:
          answer: 2 * r^3 / 3 + 2 * a * r
          slips:
            - value: 2 * r^3 / 3
              why: That replaces the $x$ on top by $u$. With $u = x - @{a}$, it is $u + @{a}$.
            - value: 2 * r^3 / 3 + a * r
              why: That integrates $u^{-1/2}$ as $\sqrt{u}$. Dividing by the new exponent doubles it.
        verify: 'near(answer, integrate(f(s) = (s + a)/sqrt(s), 0, r^2), 1e-4)'
        steps:
          - title: Move the trouble spot to zero
            text: |
              The denominator vanishes at $x = @{a}$. With $u = x - @{a}$, which runs from 0 to @{r^2}, the integrand splits into powers.
              $$\frac{u + @{a}}{\sqrt{u}} = u^{1/2} + @{a}u^{-1/2}$$
          - title: Follow the antiderivative toward that spot
            text: |
              Both exponents become positive on integrating.
              $$F(u) = \tfrac23 u^{3/2} + @{2 * a}\sqrt{u}$$
              So $F(u) \to 0$ as $u \to 0^+$, and the spike has a finite area.
          - title: Evaluate at the other end
            text: |
              There $\sqrt{u} = @{r}$.
              $$\tfrac23(@{r^3}) + @{2 * a}(@{r}) = @{2 * r^3 / 3 + 2 * a * r}$$
        takeaway: Convergence depends on the limit of the antiderivative, not on whether the integrand stays bounded.
      - id: odd-over-whole-line
        title: An odd function over the whole line
        skill: 3
        variants:
          - {a: 2}
          - {a: 3}
        prompt: |
          Which statement about this integral is true?
          $$\int_{-\infty}^{\infty} \frac{2x}{x^2 + @{a^2}}\,dx$$
        choice:
          right: It diverges, since each half diverges
          wrong:
            - text: It equals 0, since the integrand is odd
              why: Symmetry gives 0 only when each half is finite. Here it would mean canceling $\infty$ with $-\infty$.
            - text: It converges, since the integrand tends to 0
              why: The integrand shrinks only like $2/x$, which is too slowly to enclose a finite area.
            - text: It diverges, since the integrand is unbounded
              why: The denominator is never below @{a^2}, and the integrand is bounded. The trouble is the infinite interval.
        steps:
          - title: Separate the two infinite ends
            text: |
              Each end needs its own limit, so split at 0. The whole integral converges only if both halves do.
          - title: Test the right half
            text: |
              The top is the derivative of the bottom, so the integral from 0 to $b$ is
              $$\ln(b^2 + @{a^2}) - \ln @{a^2}$$
              This grows without bound, and by symmetry the left half tends to $-\infty$.
          - title: See why the halves may not cancel
            text: |
              From $-b$ to $b$ the integral is 0, but from $-b$ to $2b$ it is
              $$\ln\frac{4b^2 + @{a^2}}{b^2 + @{a^2}} \to \ln 4$$
              The result would depend on how the ends move out, so there is no single value.
        takeaway: Use symmetry on an improper integral only after showing that one half converges.
      - id: squared-log-near-zero
        title: A squared logarithm near zero
        skill: 4
        kind: chain
        variants:
          - {b: 2}
          - {b: 4}
          - {b: 5}
        let:
          L: log(b)
        prompt: |
          The integral $\int_0^{@{b}} (\ln x)^2\,dx$ is improper but converges. What is its value?
        number:
          answer: b * (L^2 - 2 * L + 2)
          decimals: 2
          slips:
            - value: b * (L^2 - 2 * L)
              why: That integrates $\ln x$ as $x\ln x$, leaving out the $-x$.
            - value: b * (L^2 - L + 1)
              why: That differentiates $(\ln x)^2$ without bringing down the 2.
        verify: 'near(answer, integrate(f(t) = log(t)^2, 0, b), 1e-4)'
        steps:
          - title: Find an antiderivative by parts
            text: |
              With $u = (\ln x)^2$ and $v = x$, we get $x(\ln x)^2 - 2\int \ln x\,dx$. The last integral is $x\ln x - x$, so
              $$F(x) = x(\ln x)^2 - 2x\ln x + 2x$$
          - title: Take the limit at the bad end
            text: |
              Near 0, each product has the form $0 \cdot \infty$. Put $x = e^{-s}$, so that $s \to \infty$.
              $$F = \frac{s^2 + 2s + 2}{e^s} \to 0$$
              The exponential outgrows the polynomial, so the lower limit contributes nothing.
          - title: Evaluate at the good end
            text: |
              With $\ln @{b} \approx @{fix(L, 4)}$,
              $$@{b}(@{fix(L^2, 4)} - @{fix(2 * L, 4)} + 2) \approx @{fix(b * (L^2 - 2 * L + 2), 2)}$$
        takeaway: At zero, a factor of $x$ overpowers any power of $\ln x$.
      - id: improper-at-both-ends
        title: Trouble at both ends
        skill: 4
        kind: chain
        variants:
          - {c: 3}
          - {c: 4}
          - {c: 5}
        prompt: |
          What is the value of this integral, if it has one?
          $$\int_0^{\infty} \frac{dx}{\sqrt{x}\,(x + @{c^2})}$$
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: 1 / c}
          wrong:
            - value: 1 / (2 * c)
              why: That replaces $dx/\sqrt{x}$ by $du$. With $u = \sqrt{x}$, it is $2\,du$.
            - value: '1'
              why: That leaves the factor $1/@{c}$ out of the arctangent's formula.
            - value: Infinity
              text: It diverges
              why: The integrand is unbounded at 0, but only like $1/\sqrt{x}$, which has a finite area there.
        verify: 'abs(answer*pi - integrate(f(s) = exp(s/2)/(exp(s) + c^2), -40, 40)) < 1e-4'
        steps:
          - title: Find every trouble spot
            text: |
              The integrand is unbounded at 0 and the interval is infinite. So an antiderivative must have a finite limit at each end separately.
          - title: Substitute for the root
            text: |
              With $u = \sqrt{x}$, we have $dx/\sqrt{x} = 2\,du$ and $x = u^2$.
              $$\int \frac{2\,du}{u^2 + @{c^2}} = \frac{2}{@{c}}\arctan\frac{u}{@{c}} + C$$
          - title: Take the two limits
            text: |
              The arctangent approaches 0 as $u \to 0^+$, and $\pi/2$ as $u \to \infty$. Both are finite, so the integral converges.
              $$\frac{2}{@{c}}\left(\frac{\pi}{2} - 0\right) = \frac{\pi}{@{c}}$$
        takeaway: An integral that is improper in two ways needs two separate limits, and both must be finite.
  - id: converge-without-evaluating
    title: Convergence Without Evaluating
    cards:
      - title: Powers are the benchmarks
        text: |
          The integral of $1/x^p$ converges on $[1, \infty)$ exactly when $p > 1$, and on $(0, 1]$ exactly when $p < 1$. A tail must shrink **faster** than $1/x$, and a spike must grow **more slowly** than $1/x$.

          So $1/x^3$ has a finite tail but an infinite spike, and $1/x^{1/4}$ is the other way around. The borderline $1/x$ fails at both ends. A decaying exponential has a finite tail, even when multiplied by a power.
      - title: Two ways to compare
        text: |
          Suppose $0 \le f \le g$. If the integral of $g$ converges, so does that of $f$. If the integral of $f$ diverges, so does that of $g$.

          Often a limit is easier. If two positive functions have a ratio with a **finite, positive** limit at the trouble spot, their integrals behave alike there. Keep the highest powers at infinity, and the lowest near 0.

          For example, $1/(x + x^3)$ is like $1/x^3$ far out, so its tail converges. Near 0 it is like $1/x$, so its spike diverges.
    problems:
      - id: spikes-and-tails
        title: Four functions at both ends
        skill: 5
        variants:
          - {n: 3}
          - {n: 5}
        prompt: |
          Each function is integrated over $(0, 1]$ and over $[1, \infty)$. Match it to where its integral converges.
        match:
          - left: $\sqrt{x}/x^@{n}$
            right: Only on $[1, \infty)$
            why: It is $1/x^p$ with $p = @{n - 0.5}$, which is above 1.
          - left: $\sqrt[@{n}]{x}/x$
            right: Only on $(0, 1]$
            why: It is $1/x^p$ with $p = @{frac(n - 1, n)}$, which is below 1.
          - left: $1/(@{n}x)$
            right: On neither
            why: A constant multiple of $1/x$ integrates to a logarithm, which is unbounded at both ends.
          - left: $e^{-@{n}x}$
            right: On both
            why: It is bounded near 0, and its antiderivative has a finite limit at infinity.
        steps:
          - title: Write the algebraic functions as single powers
            text: |
              Subtracting exponents gives
              $$\frac{\sqrt{x}}{x^@{n}} = \frac{1}{x^{@{n - 0.5}}}, \quad \frac{\sqrt[@{n}]{x}}{x} = \frac{1}{x^{@{n - 1}/@{n}}}$$
              In $1/(@{n}x)$ the exponent is 1, since the @{n} is only a factor.
          - title: Compare each exponent with 1
            text: |
              An exponent above 1 gives a finite tail and an infinite spike. One below 1 gives the reverse, and exactly 1 fails at both ends.
          - title: Test the exponential directly
            text: |
              It has no spike, and its antiderivative $-\tfrac{1}{@{n}}e^{-@{n}x}$ approaches 0 at infinity. Both integrals are finite.
        takeaway: No single power of $x$ has a finite integral both near zero and out to infinity.
      - id: bell-tail-proof
        title: Proving that a tail is finite
        skill: 6
        variants:
          - {n: 2}
          - {n: 3}
        prompt: |
          These lines show that $\int_1^{\infty} e^{-x^@{n}}\,dx$ converges. In each, $x \ge 1$ and $b > 1$. Order them so that each follows from the one before.
        order:
          - text: $x^@{n} \ge x$
            why: This comes straight from $x \ge 1$.
          - text: $-x^@{n} \le -x$
            why: Negating both sides reverses the inequality between the powers.
          - text: $e^{-x^@{n}} \le e^{-x}$
            why: The exponential is increasing, so it keeps the order of the exponents.
          - text: $\int_1^b e^{-x^@{n}}\,dx \le e^{-1} - e^{-b}$
            why: This integrates both sides of the inequality between the functions.
          - text: $\int_1^{\infty} e^{-x^@{n}}\,dx \le e^{-1}$
            why: The integral up to $b$ increases with $b$ and is bounded, so it has a limit.
        steps:
          - title: Look for a larger function that you can integrate
            text: |
              The integrand has no elementary antiderivative, but $e^{-x}$ does. For $x \ge 1$ we have $x^@{n} \ge x$, so $-x^@{n} \le -x$, and
              $$e^{-x^@{n}} \le e^{-x}$$
          - title: Compare the areas up to a finite bound
            text: |
              The smaller function has the smaller integral, and
              $$\int_1^b e^{-x}\,dx = e^{-1} - e^{-b}$$
          - title: Let the bound grow
            text: |
              The area under a positive function only increases with $b$. This one never passes $e^{-1}$, so it approaches a finite limit.
        takeaway: Comparison proves that an integral converges, and bounds it, without finding its value.
      - id: which-tail-converges
        title: Picking out the finite tail
        skill: 6
        kind: chain
        variants:
          - {c: 2}
          - {c: 5}
        prompt: |
          For which function $f$ does $\int_1^{\infty} f(x)\,dx$ converge?
        choice:
          right: $\dfrac{x + @{c}}{\sqrt{x^5 + 1}}$
          wrong:
            - text: $\dfrac{x + @{c}}{\sqrt{x^4 + 1}}$
              why: The root halves the degree of the bottom, so this is like $1/x$.
            - text: $\dfrac{@{c} + \sin x}{x}$
              why: The top never falls below @{c - 1}, so nothing cancels and the function is at least $1/x$.
            - text: $\dfrac{1 + e^{-@{c}x}}{\sqrt{x + 1}}$
              why: The exponential dies out but the 1 does not, which leaves a function like $1/\sqrt{x}$.
        steps:
          - title: Keep the dominant terms of the algebraic functions
            text: |
              For large $x$, the added constants stop mattering. The two quotients behave like
              $$\frac{x}{x^{5/2}} = \frac{1}{x^{3/2}} \quad\text{and}\quad \frac{x}{x^2} = \frac{1}{x}$$
          - title: Compare their exponents with 1
            text: |
              Each quotient's ratio to its benchmark approaches 1. Since $3/2 > 1$, the one with $x^5$ under the root converges, and the one with $x^4$ diverges.
          - title: Bound the other two from below
            text: |
              Both $@{c} + \sin x$ and $1 + e^{-@{c}x}$ are at least 1. So those functions are at least $1/x$ and $1/\sqrt{x + 1}$, whose integrals diverge.
        takeaway: A factor that stays above a positive constant cannot rescue a divergent tail, even if part of it decays or oscillates.
      - id: exponent-under-cosine-gap
        title: A numerator that vanishes at zero
        skill: 5
        kind: chain
        variants:
          - {m: 2}
          - {m: 3}
          - {m: 4}
        prompt: |
          What are all values of $p$ for which this integral converges?
          $$\int_0^1 \frac{(1 - \cos x)^@{m}}{x^p}\,dx$$
        choice:
          show: '$p < @{it}$'
          right: {value: 2 * m + 1}
          wrong:
            - value: '1'
              why: That ignores the numerator, which approaches 0 and offsets part of the denominator.
            - value: m + 1
              why: That takes $1 - \cos x$ to shrink like $x$. It shrinks like $x^2/2$.
            - value: 2 * m
              why: That requires the integrand to approach 0. It may even blow up, if it does so more slowly than $1/x$.
        verify: 'g(t) = t*(1 - cos(t))^m/t^answer; near(g(0.002), g(0.001), 1e-3)'
        steps:
          - title: Find how fast the numerator vanishes
            text: |
              The only possible trouble is at 0. Two passes of L'Hospital's rule give
              $$\lim_{x \to 0} \frac{1 - \cos x}{x^2} = \frac12$$
              So the numerator behaves like a constant times $x^@{2 * m}$.
          - title: Compare with a single power
            text: |
              The integrand's ratio to the following power has a finite, positive limit, so their integrals behave alike.
              $$\frac{x^@{2 * m}}{x^p} = \frac{1}{x^{p - @{2 * m}}}$$
          - title: Use the condition for a spike at zero
            text: |
              The net exponent must be below 1.
              $$p - @{2 * m} < 1 \quad\Rightarrow\quad p < @{2 * m + 1}$$
        takeaway: Near zero, replace each factor by the power of $x$ that it behaves like, and judge the net exponent.
      - id: exponent-window
        title: An exponent that must suit both ends
        skill: 5
        kind: chain
        variants:
          - {a: 2, b: 5}
          - {a: 3, b: 7}
          - {a: 4, b: 6}
        prompt: |
          For exactly which values of $p$ does this integral converge?
          $$\int_0^{\infty} \frac{x^p}{x^@{a} + x^@{b}}\,dx$$
        choice:
          right: {value: '"x > a - 1 and x < b - 1"', text: '$@{a - 1} < p < @{b - 1}$'}
          wrong:
            - value: '"x < b - 1"'
              text: $p < @{b - 1}$
              why: That checks only the tail. A small $p$ makes the spike at 0 diverge.
            - value: '"x > a and x < b"'
              text: $@{a} < p < @{b}$
              why: That makes the integrand approach 0 at both ends, which is not needed at 0 and not enough at infinity.
            - value: '"x >= a - 1 and x <= b - 1"'
              text: $@{a - 1} \le p \le @{b - 1}$
              why: At each of these endpoints, the integrand is like $1/x$ at one end of the interval.
        verify: 'g(t, q) = t^(q + 1)/(t^a + t^b); countOf(ok(j) = at(answer, j/2) == (g(1e-6, j/2) < 0.1 and g(1e6, j/2) < 0.1), -2, 18) == 21'
        steps:
          - title: Find the dominant term near zero
            text: |
              Split the integral at 1. For small $x$, the **lower** power $x^@{a}$ dominates the denominator, so the integrand is like $1/x^{@{a} - p}$.
              $$@{a} - p < 1 \quad\Rightarrow\quad p > @{a - 1}$$
          - title: Find the dominant term far out
            text: |
              For large $x$ the higher power takes over, and the integrand is like $1/x^{@{b} - p}$.
              $$@{b} - p > 1 \quad\Rightarrow\quad p < @{b - 1}$$
          - title: Require both pieces to converge
            text: |
              Equality in either condition gives the divergent $1/x$, so both are strict.
              $$@{a - 1} < p < @{b - 1}$$
        takeaway: In a sum of powers, the lowest one rules near zero and the highest one rules at infinity.
