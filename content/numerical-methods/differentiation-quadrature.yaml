skills:
  - Estimate derivatives with finite differences
  - Sharpen a derivative by Richardson extrapolation
  - Integrate a table with the trapezoidal rule and Simpson's rule
  - Choose enough panels to meet an error bound
  - Extend a Romberg table
  - Integrate with the two-point Gauss rule
lessons:
  - id: finite-differences
    title: Slopes From Samples
    cards:
      - title: Difference formulas
        text: |
          The **forward** difference is the slope from $x$ to $x + h$, and the **backward** one is the slope from $x - h$ to $x$. Their errors are proportional to $h$. The **central** difference spans both sides, and its error is proportional to $h^2$:
          $$f' \approx \frac{f(x + h) - f(x - h)}{2h}$$
          The forward slope minus the backward slope, divided by $h$, estimates $f''$.

          For $x^2$ at 3 with $h = 1$, these three slopes are 7, 5 and 6. Dividing by $h$ also magnifies any noise in the values, so a smaller step is not always better.
      - title: Cancel the leading error
        text: |
          Suppose that an estimate's error is nearly $Ch^p$. Dividing the step by $r$ divides that error by $r^p$, so the change between the two estimates reveals what remains. **Richardson extrapolation** removes it:
          $$D_\text{fine} + \frac{D_\text{fine} - D_\text{coarse}}{r^p - 1}$$
          Central differences have $p = 2$. If halving the step changes one from 5.8 to 5.2, the improved value is $5.2 - 0.6/3 = 5$.
    problems:
      - id: four-differences
        title: Four estimates from three values
        skill: 1
        variants:
          - {A: 3.0, B: 4.0, C: 6.5}
          - {A: 1.0, B: 4.5, C: 6.0}
        let:
          F: (C - B) * 2
          K: (B - A) * 2
        prompt: |
          A function has $f(1.5) = @{A}$, $f(2) = @{B}$ and $f(2.5) = @{C}$. Match each difference estimate at $x = 2$ to its value.
        match:
          - left: Forward estimate of $f'$
            right: '$@{F}$'
            why: It is the slope from 2 to 2.5.
          - left: Backward estimate of $f'$
            right: '$@{K}$'
            why: It is the slope from 1.5 to 2.
          - left: Central estimate of $f'$
            right: '$@{C - A}$'
            why: It is the slope from 1.5 to 2.5, and does not use the middle value.
          - left: Central estimate of $f''$
            right: '$@{(F - K) * 2}$'
            why: It is the change between the two one-sided slopes, divided by 0.5.
        steps:
          - title: Find the slope on each side
            text: |
              Each covers one step of 0.5. Forward and then backward,
              $$\frac{@{C} - @{B}}{0.5} = @{F}$$
              $$\frac{@{B} - @{A}}{0.5} = @{K}$$
          - title: Span both sides
            text: |
              The outer points are two steps apart. The result is the mean of the one-sided slopes.
              $$\frac{@{C} - @{A}}{2 \times 0.5} = @{C - A}$$
          - title: Find how fast the slope changes
            text: |
              The one-sided slopes belong at 1.75 and 2.25, one step apart.
              $$\frac{@{F} - @{K}}{0.5} = @{(F - K) * 2}$$
        takeaway: The mean of the two one-sided slopes gives the first derivative, and their difference gives the second.
      - id: richardson-any-ratio
        title: Combining two central differences
        skill: 2
        variants:
          - {h: 0.3, k: 0.1, A: 4.92, B: 4.68}
          - {h: 0.4, k: 0.1, A: 2.15, B: 2.60}
          - {h: 0.6, k: 0.2, A: 7.10, B: 7.58}
        let:
          r: round(h / k)
          R: B + (B - A) / (r^2 - 1)
        prompt: |
          Central differences estimate a smooth function's derivative as @{A} with a step of @{h}, and @{B} with a step of @{k}. What does Richardson extrapolation give?
        choice:
          show: '@{fix(it, 2)}'
          right: {value: R}
          wrong:
            - value: B + (B - A) / 3
              why: A divisor of 3 is for a halved step. This step was divided by @{r}.
            - value: 2 * B - R
              why: That corrects back toward the coarse estimate. The limit lies beyond the fine one.
            - value: (A + B) / 2
              why: That averages the two, but their errors have the same sign and cannot cancel in an average.
        verify: near((A - answer) / h^2, (B - answer) / k^2)
        steps:
          - title: Compare the sizes of the two errors
            text: |
              A central difference's error follows the square of the step. The coarse step is @{r} times as long, so its error is @{r^2} times as large.
          - title: Find the error left in the fine estimate
            text: |
              The two estimates therefore differ by @{r^2 - 1} fine errors.
              $$\frac{@{A} - @{B}}{@{r^2 - 1}} = @{fix(B - R, 2)}$$
          - title: Remove it
            text: |
              This carries on in the direction that refining was already moving.
              $$@{B} - @{par(fix(B - R, 2))} = @{fix(R, 2)}$$
        takeaway: Richardson's divisor is the step ratio raised to the method's order, minus one.
      - id: extrapolate-at-edge
        title: A starting speed from three positions
        skill: 2
        kind: chain
        variants:
          - {A: 2.00, B: 2.46, C: 3.04}
          - {A: 5.00, B: 5.75, C: 6.40}
          - {A: 1.00, B: 1.28, C: 1.62}
        let:
          F: round((B - A) / 0.1, 4)
          G: round((C - A) / 0.2, 4)
        prompt: |
          A sled is at @{A} m, @{B} m and @{C} m at times 0, 0.1 s and 0.2 s. Estimate its velocity at time 0 by forming two **forward** differences and applying Richardson extrapolation.
        number:
          answer: 2 * F - G
          decimals: 2
          unit: m/s
          slips:
            - value: F + (F - G) / 3
              why: That uses the divisor for a second-order formula. A forward difference is only first-order.
            - value: F
              why: That is the finer difference alone, which is the average velocity over the first 0.1 s.
            - value: 2 * G - F
              why: That extrapolates toward longer steps. The limit lies beyond the estimate with the shorter one.
        verify: near(answer, (inv([[1, 0, 0], [1, 0.1, 0.01], [1, 0.2, 0.04]]) * [A, B, C])[2])
        steps:
          - title: Form two differences from the same start
            text: |
              Both must begin at time 0 to estimate the same velocity.
              $$\frac{@{C} - @{A}}{0.2} = @{G}\ \text{m/s}$$
              $$\frac{@{B} - @{A}}{0.1} = @{F}\ \text{m/s}$$
          - title: Use the order of the formula
            text: |
              A forward difference's error is proportional to the step. Halving the step removed half of the error, so an equal amount remains.
          - title: Repeat the change once more
            text: |
              The divisor $2^1 - 1$ is just 1.
              $$@{F} + (@{F} - @{G}) = @{fix(2 * F - G, 2)}\ \text{m/s}$$
        takeaway: For a first-order formula, the extrapolated value is twice the half-step estimate minus the full-step one.
      - id: stencil-error-constant
        title: The error of a central difference
        skill: 1
        kind: chain
        variants:
          - {c: 2, a: 3, h: 0.1}
          - {c: 5, a: 2, h: 0.2}
          - {c: 3, a: 1, h: 0.3}
        let:
          T: 24 * c * a
        prompt: |
          A central difference with $h = @{h}$ estimates the derivative of $f(x) = @{c}x^4$ at $x = @{a}$. By how much does the estimate exceed the true derivative, in exact arithmetic?
        number:
          answer: round(T * h^2 / 6, 6)
          slips:
            - value: T * h^2 / 3
              why: That divides the leftover cubic terms by $h$. The central difference divides by $2h$.
            - value: 6 * c * a^2 * h
              why: That is the leading error of a forward difference. The terms in $f''$ cancel in a central one.
            - value: '0'
              why: A central difference is exact for quadratics, but not for a function whose third derivative is nonzero.
        verify: near(answer + 4 * c * a^3, c * ((a + h)^4 - (a - h)^4) / (2 * h))
        steps:
          - title: Subtract the Taylor series on the two sides
            text: |
              The even powers of $h$ cancel in $f(x + h) - f(x - h)$. A quartic has no fifth derivative, so exactly this is left:
              $$2hf'(x) + \frac{2h^3}{6}f'''(x)$$
          - title: Divide by the distance between the samples
            text: |
              Dividing by $2h$ leaves the true derivative plus an error of $h^2f'''(x)/6$.
          - title: Evaluate that error
            text: |
              Here $f'''(x) = @{24 * c}x$, which is @{T} at this point.
              $$\frac{@{h}^2 \times @{T}}{6} = @{T * h^2 / 6}$$
        takeaway: A central difference's leading error is a sixth of the third derivative times the squared step.
      - id: best-step-with-noise
        title: The best step for noisy values
        skill: 1
        kind: chain
        variants:
          - {d: 0.001, M: 2}
          - {d: 0.0001, M: 5}
          - {d: 0.005, M: 0.6}
        let:
          H: cbrt(3 * d / M)
        prompt: |
          Each value of $f$ may be off by up to @{d}. A central difference with step $h$ estimates $f'$, with a truncation error of at most $Mh^2/6$, where $M = @{M}$. Which $h$ minimizes the bound on the **total** error?
        number:
          answer: H
          decimals: 3
          slips:
            - value: cbrt(6 * d / M)
              why: That makes the two errors equal. They change at different rates, so the minimum is where their slopes cancel.
            - value: cbrt(1.5 * d / M)
              why: That allows noise in only one of the two values. They can be off in opposite directions.
            - value: sqrt(3 * d / M)
              why: That takes a square root, but the condition is on the cube of the step.
        verify: near(answer, argmin(f(s) = M * s^2 / 6 + (d + d) / (2 * s), 0.005, 1), 1e-3)
        steps:
          - title: Bound what the noise does to the difference
            text: |
              At worst, one value is high and the other low. That error of @{2 * d} is divided by $2h$, so the total is at most
              $$E(h) = \frac{@{M}h^2}{6} + \frac{@{d}}{h}$$
          - title: Find where the trade-off balances
            text: |
              One term grows with $h$ and the other shrinks, so set the derivative to zero.
              $$\frac{@{M}h}{3} - \frac{@{d}}{h^2} = 0$$
          - title: Solve for the step
            text: |
              Multiplying by $3h^2$ gives $@{M}h^3 = @{3 * d}$.
              $$h = \sqrt[3]{@{3 * d / M}} \approx @{fix(H, 3)}$$
        takeaway: With noisy values, there is a best step, and going smaller makes a derivative worse.
  - id: trapezoid-and-simpson
    title: Trapezoids and Parabolas
    cards:
      - title: Two rules for a table
        text: |
          A **panel** is the interval between neighboring samples. The **trapezoidal rule** gives each panel its width times the mean of its two end values. It is too high where the curve bends upward.

          **Simpson's rule** fits a parabola over each **pair** of equal panels of width $h$:
          $$\frac{h}{3}(f_0 + 4f_1 + f_2)$$
          Over an even number of panels, the weights join into 1, 4, 2, 4, …, 4, 1. For the values 0, 1 and 4 with $h = 1$, trapezoids give 3 and Simpson gives $8/3$.
      - title: How many panels are enough
        text: |
          With $n$ equal panels on an interval of length $L$, the two rules' errors obey
          $$|E_T| \le \frac{M_2L^3}{12n^2}$$
          $$|E_S| \le \frac{M_4L^5}{180n^4}$$
          Here $M_2$ and $M_4$ are the largest sizes of the second and fourth derivatives on the interval. Solve for $n$ and round up, to an **even** number for Simpson's rule.

          With $L = 1$ and $M_2 = 12$, a trapezoidal error of at most 0.01 needs 10 panels.
    problems:
      - id: uneven-trapezoids
        title: Volume from irregular readings
        skill: 3
        variants:
          - {A: 4, B: 10, C: 12, D: 6}
          - {A: 2, B: 8, C: 14, D: 12}
          - {A: 15, B: 11, C: 5, D: 3}
        let:
          V: (A + B) / 2 + (B + C) + 3 * (C + D)
        prompt: |
          A pipe's flow rate is read at the times shown. What total volume does the trapezoidal rule give?

          | Time (min) | Flow (L/min) |
          |---|---|
          | 0 | @{A} |
          | 1 | @{B} |
          | 3 | @{C} |
          | 9 | @{D} |
        number:
          answer: V
          unit: L
          slips:
            - value: 3 * (A / 2 + B + C + D / 2)
              why: That treats the panels as 3 minutes each, but their widths are 1, 2 and 6.
            - value: A + 2 * B + 6 * C
              why: That holds each reading until the next, which makes rectangles rather than trapezoids.
        verify: near(answer, integrate(f(t) = A + (B - A) * t, 0, 1) + integrate(g(t) = B + (C - B) * t / 2, 0, 2) + integrate(h(t) = C + (D - C) * t / 6, 0, 6))
        steps:
          - title: Check the spacing of the readings
            text: |
              The panels last 1, 2 and 6 minutes. They are unequal, so each needs its own trapezoid.
          - title: Average the flow over each panel
            text: |
              A straight line's mean is midway between its ends: @{(A + B) / 2}, @{(B + C) / 2} and @{(C + D) / 2} L/min.
          - title: Weight each mean by its duration
            text: |
              Minutes times liters per minute gives liters.
              $$@{(A + B) / 2} + 2(@{(B + C) / 2}) + 6(@{(C + D) / 2}) = @{V}\ \text{L}$$
        takeaway: With uneven samples, apply the trapezoidal rule one panel at a time.
      - id: river-section
        title: Cross section of a river
        skill: 3
        variants:
          - {W: 12, d: [0.5, 2.0, 3.0, 2.5, 1.0]}
          - {W: 24, d: [1.0, 2.5, 4.0, 3.5, 0.5]}
          - {W: 6, d: [0.4, 1.5, 1.8, 1.2, 0.6]}
        let:
          S: '[1, 4, 2, 4, 1] * d'
          h: W / 4
        prompt: |
          A channel is @{W} m wide. Five equally spaced depths, from one wall to the other, are @{d} m. What cross-sectional area does the composite Simpson's rule give?
        choice:
          show: '@{fix(it, 2)} m²'
          right: {value: h * S / 3}
          wrong:
            - value: W / 5 * S / 3
              why: That divides the width by the five depths. They bound only four panels.
            - value: h / 3 * ([1, 2, 4, 2, 1] * d)
              why: That swaps the weights 4 and 2. The center of each pair of panels gets the 4.
            - value: h / 2 * ([1, 2, 2, 2, 1] * d)
              why: That joins the depths with straight lines, which is the trapezoidal rule.
        verify: 'B = inv([[1, 0, 0], [1, 1, 1], [1, 2, 4]]); k = B * d[1:3] + B * d[3:5]; near(answer, W / 4 * integrate(f(s) = k * [1, s, s^2], 0, 2))'
        steps:
          - title: Find the panel width
            text: |
              Five depths make four panels, or two pairs.
              $$h = \frac{@{W}}{4} = @{h}\ \text{m}$$
          - title: Weight the depths
            text: |
              The two ends count once, and the center of each pair four times. The middle depth ends both pairs, so it counts twice.
              $$@{d[1] + d[5]} + 4(@{d[2] + d[4]}) + 2(@{d[3]}) = @{S}$$
          - title: Scale by a third of the panel width
            text: |
              The weights add to 12, so this factor would give a constant depth the full width of $4h$.
              $$\frac{@{h}}{3} \times @{S} = @{fix(h * S / 3, 2)}\ \text{m}^2$$
        takeaway: Simpson's weights run 1, 4, 2, 4, 1, and there is one panel fewer than there are samples.
      - id: trapezoid-panel-count
        title: Trapezoids for a logarithm
        skill: 4
        kind: chain
        variants:
          - {a: 2, b: 5, T: 0.001}
          - {a: 0.5, b: 2.5, T: 0.01}
          - {a: 2, b: 4, T: 0.0001}
        let:
          M: 1 / a^2
          Q: M * (b - a)^3 / (12 * T)
        prompt: |
          The trapezoidal rule with $n$ equal panels is used to integrate $\ln x$ from @{a} to @{b}. What is the smallest $n$ for which the standard second-derivative bound guarantees an error of at most @{T}?
        number:
          answer: ceil(sqrt(Q))
          slips:
            - value: ceil(sqrt(Q) * a / b)
              why: That takes the second derivative at the right end, where its size is smallest.
            - value: ceil(Q)
              why: That is the requirement on $n^2$.
            - value: floor(sqrt(Q))
              why: That rounds down, which leaves the bound just above the tolerance.
        verify: 'M = max(abs(slope("log(x)", a, 2)), abs(slope("log(x)", b, 2))); B(n) = n * M * ((b - a) / n)^3 / 12; B(answer) <= T and B(answer - 1) > T'
        steps:
          - title: Find where the curve bends most
            text: |
              The second derivative is $-1/x^2$, whose size is greatest at the left end.
              $$M_2 = \frac{1}{@{a}^2} = @{M}$$
          - title: Keep the bound within the tolerance
            text: |
              The bound is $M_2L^3/(12n^2)$ with $L = @{b - a}$, so $n^2$ must be at least
              $$\frac{@{M} \times @{b - a}^3}{12 \times @{T}} \approx @{fix(Q, 1)}$$
          - title: Take the root and round up
            text: |
              The square root is about @{fix(sqrt(Q), 2)}, so the guarantee needs @{ceil(sqrt(Q))} panels.
        takeaway: An error bound needs the largest size of the derivative anywhere on the interval.
      - id: simpson-panel-count
        title: Simpson panels for a decay
        skill: 4
        kind: chain
        variants:
          - {c: 2, L: 2, k: 4}
          - {c: 3, L: 1, k: 5}
          - {c: 2, L: 3, k: 5}
        let:
          Q: c^4 * L^5 / 180 * 10^k
          r: Q^0.25
        prompt: |
          Simpson's rule is used to integrate $e^{-@{c}x}$ from 0 to @{L}, with $n$ equal panels and so $n + 1$ samples. Its error is at most $M_4L^5/(180n^4)$, where $L$ is the interval's length and $M_4$ is the fourth derivative's largest size. What is the smallest usable $n$ that keeps this bound within $10^{-@{k}}$?
        number:
          answer: 2 * ceil(r / 2)
          slips:
            - value: ceil(r)
              why: That meets the bound, but it is odd. Simpson's rule takes its panels in pairs.
            - value: 2 * ceil(r / c / 2)
              why: That bounds the fourth derivative by 1. Each differentiation brings out a factor of size @{c}.
        verify: 'B(n) = n / 2 * c^4 * (L / n)^5 / 90; mod(answer, 2) == 0 and B(answer) <= 10^(-k) and B(answer - 2) > 10^(-k)'
        steps:
          - title: Bound the fourth derivative
            text: |
              Each derivative multiplies the function by −@{c}. The exponential is largest at 0, so $M_4 = @{c}^4 = @{c^4}$.
          - title: Solve the bound for the panel count
            text: |
              The fourth power of $n$ must be at least
              $$\frac{@{c^4} \times @{L}^5}{180 \times 10^{-@{k}}} \approx @{commas(Q)}$$
              Its fourth root is about @{fix(r, 2)}.
          - title: Round to a count that the rule can use
            text: |
              The next whole number, @{ceil(r)}, would leave one panel without a partner. So take @{2 * ceil(r / 2)}.
        takeaway: For Simpson's rule, round the panel count up to the next even number.
      - id: simpson-two-spacings
        title: Work from a table with two spacings
        skill: 3
        kind: chain
        variants:
          - {F: [0, 50, 70, 90, 80]}
          - {F: [10, 60, 80, 70, 20]}
          - {F: [20, 70, 90, 110, 100]}
        let:
          P: F[1] + 4 * F[2] + F[3]
          Q: F[3] + 4 * F[4] + F[5]
        prompt: |
          A smooth force is measured along a ram's stroke. Using all five readings, with one parabola through the first three and another through the last three, what is the work done?

          | Position (m) | Force (N) |
          |---|---|
          | 0 | @{F[1]} |
          | 0.3 | @{F[2]} |
          | 0.6 | @{F[3]} |
          | 1.5 | @{F[4]} |
          | 2.4 | @{F[5]} |
        number:
          answer: 0.1 * P + 0.3 * Q
          decimals: 0
          unit: J
          slips:
            - value: 0.2 * (P + Q)
              why: That uses one average spacing of 0.6 m, which gives the closely spaced readings too much weight.
            - value: '[0.15, 0.3, 0.6, 0.9, 0.45] * F'
              why: That uses trapezoids, which cut off the bulge of each parabola.
        verify: 'u = inv([[1, 0, 0], [1, 0.3, 0.09], [1, 0.6, 0.36]]) * F[1:3]; w = inv([[1, 0.6, 0.36], [1, 1.5, 2.25], [1, 2.4, 5.76]]) * F[3:5]; near(answer, integrate(f(s) = u * [1, s, s^2], 0, 0.6) + integrate(g(s) = w * [1, s, s^2], 0.6, 2.4))'
        steps:
          - title: Look for pairs of equal panels
            text: |
              Work is the integral of force over position. The widths are 0.3, 0.3, 0.9 and 0.9 m, so Simpson's rule gives each parabola's area, with its own $h$.
          - title: Integrate the narrow pair
            text: |
              It covers the first three readings.
              $$\frac{0.3}{3}(@{F[1]} + @{4 * F[2]} + @{F[3]}) = @{0.1 * P}\ \text{J}$$
          - title: Integrate the wide pair and add
            text: |
              The reading at 0.6 m is used again, as this pair's left end.
              $$\frac{0.9}{3}(@{F[3]} + @{4 * F[4]} + @{F[5]}) = @{0.3 * Q}\ \text{J}$$
              The total is @{0.1 * P + 0.3 * Q} J.
        takeaway: Simpson's rule needs equal widths only within each pair of panels.
  - id: romberg-and-gauss
    title: More Accuracy From Fewer Samples
    cards:
      - title: Romberg extrapolates trapezoids
        text: |
          The first column of a **Romberg table** holds trapezoidal estimates with 1, 2, 4, … panels. Each is half of the one before, plus the new panel width times the sum of the new samples.

          Each later entry combines two neighbors from the column on its left:
          $$\text{fine} + \frac{\text{fine} - \text{coarse}}{4^j - 1}$$
          The count $j$ of extrapolations makes the divisors 3, 15, 63 and so on. Estimates of 10 and 7 give $7 - 3/3 = 6$. The second column equals Simpson's rule.
      - title: Gauss chooses where to sample
        text: |
          On an interval with midpoint $m$ and half-width $r$, the **two-point Gauss rule** samples at
          $$x_{1,2} = m \pm \frac{r}{\sqrt3}$$
          and estimates the integral as
          $$r\,[f(x_1) + f(x_2)]$$
          Two positions and two weights are four free numbers, enough to make it exact for every polynomial up to degree 3. In general, $n$ Gauss points are exact up to degree $2n - 1$.

          For $x^2$ on $[-1, 1]$, it gives $1/3 + 1/3$, the exact value.
    problems:
      - id: rules-by-degree
        title: What each rule gets exactly
        skill: 6
        kind: recall
        prompt: |
          Each rule is exact for all polynomials up to some degree. Order the rules by that degree, lowest first.
        order:
          - text: One sample, at the left end
            why: A single end value is right only for a constant.
          - text: The trapezoidal rule
            why: A straight top matches any line, but misses a parabola's bend.
          - text: The two-point Gauss rule
            why: It also has two samples, but placing them well raises the degree to 3.
          - text: The three-point Gauss rule
            why: Its six free numbers fit all six powers from 0 to 5.
        steps:
          - title: Count what is free when the samples are fixed at the ends
            text: |
              Only the weights can be chosen. One weight fits a constant, and the trapezoid's two weights fit degrees 0 and 1.
          - title: Count what is free in a Gauss rule
            text: |
              Every sample has both a position and a weight, so $n$ samples can fit $2n$ powers of $x$.
          - title: Convert the counts to degrees
            text: |
              The powers start at 0, so two Gauss points reach degree 3 and three reach degree 5.
        takeaway: Choosing the sample positions as well as the weights doubles the number of powers that a rule integrates exactly.
      - id: romberg-corner
        title: The corner of a Romberg table
        skill: 5
        variants:
          - {A: 12.00, B: 9.00, C: 8.16}
          - {A: 2.00, B: 4.40, C: 4.91}
          - {A: 20.00, B: 14.00, C: 12.23}
        let:
          P: B + (B - A) / 3
          Q: C + (C - B) / 3
          R: Q + (Q - P) / 15
        prompt: |
          The trapezoidal rule gives @{A}, @{B} and @{C} for an integral, with 1, 2 and 4 panels. What is the most extrapolated entry of the Romberg table built from these?
        number:
          answer: R
          decimals: 3
          slips:
            - value: Q
              why: That stops in the second column, whose two entries can be combined once more.
            - value: Q + (Q - P) / 3
              why: That divides by 3 again. The second column's errors fall 16-fold, so its divisor is 15.
        verify: near(answer, (inv([[1, 1, 1], [1, 1 / 4, 1 / 16], [1, 1 / 16, 1 / 256]]) * [A, B, C])[1])
        steps:
          - title: Remove the leading error from each neighboring pair
            text: |
              Halving the panels quarters a trapezoidal error, so the divisor is 3.
              $$@{B} + \frac{@{B} - @{A}}{3} = @{fix(P, 2)}$$
              $$@{C} + \frac{@{C} - @{B}}{3} = @{fix(Q, 2)}$$
          - title: Identify the error that remains
            text: |
              For a smooth function, the trapezoidal error has only even powers of $h$. With $h^2$ gone, $h^4$ leads, and the divisor becomes $2^4 - 1 = 15$.
          - title: Extrapolate once more
            text: |
              The second of the new entries is the finer one.
              $$@{fix(Q, 2)} + \frac{@{fix(Q, 2)} - @{fix(P, 2)}}{15} = @{fix(R, 3)}$$
        takeaway: Each Romberg column gains two orders, so its divisors run 3, 15, 63.
      - id: gauss-reciprocal
        title: Two samples of a reciprocal
        skill: 6
        variants:
          - {a: 1, b: 5}
          - {a: 2, b: 8}
          - {a: 3, b: 7}
        let:
          m: (a + b) / 2
          r: (b - a) / 2
          u: m - r / sqrt(3)
          w: m + r / sqrt(3)
          G: r * (1 / u + 1 / w)
        prompt: |
          What does the two-point Gauss rule give for this integral?
          $$\int_{@{a}}^{@{b}} \frac{dx}{x}$$
        number:
          answer: G
          decimals: 3
          slips:
            - value: G / r
              why: That keeps the weights of 1 from the standard interval. They must be stretched by the half-width too.
            - value: r * (1 / (m - 1 / sqrt(3)) + 1 / (m + 1 / sqrt(3)))
              why: That shifts the sample points to the midpoint without stretching their offsets.
            - value: log(b / a)
              why: That is the exact integral. The rule is exact only for polynomials up to degree 3.
        verify: 'c = (a + b) / 2; v = integrate(f(s) = (s - c)^2, a, b) / (b - a); near(answer, (b - a) * c / (c^2 - v))'
        steps:
          - title: Place the two samples
            text: |
              The midpoint is @{m} and the half-width is @{r}. An offset of $@{r}/\sqrt3$ each way gives @{fix(u, 4)} and @{fix(w, 4)}.
          - title: Evaluate the integrand there
            text: |
              Their reciprocals are @{fix(1 / u, 4)} and @{fix(1 / w, 4)}.
          - title: Give each sample half of the interval
            text: |
              Each weight is the half-width.
              $$@{r}(@{fix(1 / u, 4)} + @{fix(1 / w, 4)}) \approx @{fix(G, 3)}$$
              The exact value is @{fix(log(b / a), 3)}.
        takeaway: Moving a Gauss rule to a new interval scales both its offsets and its weights by the half-width.
      - id: romberg-new-row
        title: A new Romberg row from two samples
        skill: 5
        kind: chain
        variants:
          - {L: 8, T: 40, p: 4.5, q: 7}
          - {L: 2, T: 9, p: 3.2, q: 4.6}
          - {L: 12, T: 30, p: 2, q: 4}
        let:
          h: L / 4
          N: T / 2 + h * (p + q)
          R: N + (N - T) / 3
        prompt: |
          For an integral over $[0, @{L}]$, the trapezoidal rule with 2 panels gave @{T}, but its samples were not kept. You now find $f(@{h}) = @{p}$ and $f(@{3 * h}) = @{q}$. What is the first **extrapolated** entry in the Romberg row for 4 panels?
        number:
          answer: R
          decimals: 2
          slips:
            - value: N
              why: That is the trapezoidal estimate with 4 panels, before extrapolation.
            - value: R + 2 * T / 3
              why: That keeps the old estimate at full size. Its samples now belong to panels half as wide.
        verify: 'c = T / L; near(answer, L / 12 * (c + 4 * p + 2 * c + 4 * q + c))'
        steps:
          - title: Reuse the old samples through their sum
            text: |
              Halving the panel width halves the weight of every old sample. Together they now contribute @{T / 2}.
          - title: Add the new samples
            text: |
              Both are interior points, so each gets a full panel width of @{h}.
              $$@{T / 2} + @{h}(@{p} + @{q}) = @{N}$$
          - title: Extrapolate from the two trapezoidal estimates
            text: |
              The error still left is a third of the change between them.
              $$@{N} + \frac{@{N} - @{T}}{3} = @{fix(R, 2)}$$
        takeaway: Doubling the panels needs only the new midpoints and half of the previous trapezoidal estimate.
      - id: gauss-error-quartic
        title: What the Gauss rule misses
        skill: 6
        kind: chain
        variants:
          - {c: 45, p: 7, q: -11, m: 3}
          - {c: 9, p: -5, q: 8, m: 4}
          - {c: 18, p: 13, q: -6, m: 2}
        prompt: |
          The two-point Gauss rule is applied on $[@{m - 1}, @{m + 1}]$ to
          $$f(x) = @{poly([c, p, 0, q, 0])}$$
          What is the exact integral minus the rule's estimate?
        choice:
          show: '$@{fix(it, 1)}$'
          right: {value: 8 * c / 45}
          wrong:
            - value: '0'
              why: Four free numbers fit the powers 0 to 3. The fourth power is one too many.
            - value: -4 * c / 15
              why: That is the error of Simpson's rule, which samples the ends and the midpoint.
            - value: 2 * c / 5
              why: That treats the centered quartic term as missed entirely. The rule captures part of it.
        verify: 'f(s) = c * s^4 + p * s^3 + q * s; near(answer, integrate(f, m - 1, m + 1) - f(m - 1 / sqrt(3)) - f(m + 1 / sqrt(3)), 1e-3)'
        steps:
          - title: Set aside what the rule gets exactly
            text: |
              Put $x = @{m} + t$, so that $t$ runs from −1 to 1. Then $f$ is $@{c}t^4$ plus a cubic in $t$, and the cubic causes no error.
          - title: Test the rule on the fourth power
            text: |
              The exact integral of $t^4$ is $2/5$. At each Gauss point $t^2 = 1/3$, so the rule gives $2/9$.
              $$\frac25 - \frac29 = \frac{8}{45}$$
          - title: Scale by the leading coefficient
            text: |
              Both the integral and the rule are linear in $f$.
              $$@{c} \times \frac{8}{45} = @{8 * c / 45}$$
        takeaway: A rule's error on a polynomial comes only from the terms above its degree of exactness.
