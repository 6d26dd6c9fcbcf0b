skills:
  - Use integration by parts to find an average value or a net change
  - Find the area between curves, over bounded and unbounded intervals
  - Find volumes by cross sections, disks and washers with harder integrals
  - Set up the integral for the length of a graph
  - Evaluate an arc length when the square root simplifies
  - Recover a function from its arc length integral and a point
lessons:
  - id: totals-and-areas
    title: Averages, Totals and Areas
    cards:
      - title: One integral, three meanings
        text: |
          The integral of a rate is a **net change**, which you add to the starting amount. The integral of speed, $|v|$, is a **distance**. And an integral divided by the interval's length is an **average value**:
          $$\frac{1}{b - a}\int_a^b f(x)\,dx$$
          For $f(x) = xe^x$ on $[0, 2]$, parts gives the antiderivative $(x - 1)e^x$. The integral is $e^2 + 1$, so the average is $(e^2 + 1)/2$.
      - title: An endless region can have a finite area
        text: |
          The area between two curves is the integral of top minus bottom, split wherever they cross. If the region never ends, the integral is improper.

          Between $y = 1/x^2$ and $y = 1/x^3$ for $x \ge 1$, the area up to $x = b$ is
          $$\frac{1}{2} - \frac{1}{b} + \frac{1}{2b^2}$$
          which approaches $1/2$. Subtract the functions before taking the limit, since the gap can have a finite area even when neither curve does.
        figures:
          - alt: The curves 1/x² and 1/x³ meet at (1, 1). The thin region between them to the right is shaded.
            plot: |
              x 0..5 "x" step=1
              y 0..1.2 "y" step=0.5
              axes height=130
              shade 1/x^2, 1/x^3 on=1..5
              fn 1/x^2 on=1..5 "1/x^2" at=1.8 above-right
              fn 1/x^3 on=1..5 "1/x^3" at=1.5 below-left
    problems:
      - id: tank-with-fading-inflow
        title: Water in a tank after a surge
        skill: 1
        variants:
          - {A: 12, k: 2, T: 4, W: 50}
          - {A: 5, k: 4, T: 4, W: 30}
          - {A: 8, k: 3, T: 9, W: 20}
        let:
          G: A * k^2 - A * k * (T + k) * exp(-T / k)
        prompt: |
          A tank holds @{W} liters at $t = 0$. Water then flows in at $R(t) = @{A}te^{-t/@{k}}$ liters per minute, and none leaves. How much water is in the tank at $t = @{T}$ minutes?
        number:
          answer: W + G
          decimals: 1
          unit: L
          slips:
            - value: G
              why: That is only the water that flowed in. The tank began with @{W} liters.
            - value: W + A * T * exp(-T / k)
              why: That adds the rate at $t = @{T}$. The amount added is the integral of the rate.
        verify: 'near(answer, ode(f(t, y) = A*t*exp(-t/k), 0, W, T), 1e-5)'
        steps:
          - title: Write the amount as a start plus a change
            text: |
              The integral of the inflow rate is the volume added.
              $$@{W} + \int_0^{@{T}} @{A}te^{-t/@{k}}\,dt$$
          - title: Integrate by parts
            text: |
              Take $u = @{A}t$ and $v = -@{k}e^{-t/@{k}}$.
              $$\begin{aligned} &-@{A * k}te^{-t/@{k}} + \int @{A * k}e^{-t/@{k}}\,dt \\ &= -(@{A * k}t + @{A * k^2})e^{-t/@{k}} \end{aligned}$$
          - title: Evaluate and add
            text: |
              The antiderivative is $-@{A * k^2}$ at $t = 0$, and that value is subtracted.
              $$@{W} + @{A * k^2} - @{A * k * (T + k)}e^{-@{T / k}} \approx @{fix(W + G, 1)}\ \text{L}$$
        takeaway: An amount at a later time is the starting amount plus the integral of its rate.
      - id: average-of-x-log-x
        title: An average value with a logarithm
        skill: 1
        variants:
          - {b: 3, k: 4}
          - {b: 5, k: 8}
          - {b: 4, k: 12}
        let:
          P: k * b^2 / 2
          Q: k * (b^2 - 1) / 4
        prompt: |
          What is the average value of $f(x) = @{k}x\ln x$ on the interval $[1, @{b}]$?
        choice:
          show: '$@{frac(it[1])}\ln @{b} - @{frac(it[2])}$'
          right: {value: '[P/(b - 1), Q/(b - 1)]'}
          wrong:
            - value: '[P, Q]'
              why: That is the integral. An average also divides by the interval's length, @{b - 1}.
            - value: '[P/b, Q/b]'
              why: That divides by @{b}. The interval starts at 1, so its length is @{b - 1}.
            - value: '[P/(b - 1), k*b^2/4/(b - 1)]'
              why: That takes the antiderivative to be zero at $x = 1$. Only its logarithmic term is.
        verify: 'near(integrate(g(t) = answer[1]*log(b) - answer[2], 1, b), integrate(f(t) = k*t*log(t), 1, b))'
        steps:
          - title: Find an antiderivative
            text: |
              The logarithm simplifies when differentiated, so take $u = \ln x$ and $v = @{k / 2}x^2$.
              $$\begin{aligned} &@{k / 2}x^2\ln x - \int @{k / 2}x\,dx \\ &= @{k / 2}x^2\ln x - @{coef(k / 4, "x^2")} \end{aligned}$$
          - title: Evaluate the integral
            text: |
              At $x = 1$ the antiderivative is $-@{k / 4}$.
              $$\begin{aligned} &(@{P}\ln @{b} - @{k * b^2 / 4}) - (-@{k / 4}) \\ &= @{P}\ln @{b} - @{Q} \end{aligned}$$
          - title: Spread it over the interval
            text: |
              The average is the height of a rectangle with this area and width $@{b} - 1 = @{b - 1}$.
              $$\frac{@{P}\ln @{b} - @{Q}}{@{b - 1}} = @{P / (b - 1)}\ln @{b} - @{Q / (b - 1)}$$
        takeaway: After a long integration, return to the question, since an average still needs the division.
      - id: line-touching-wave
        title: The area between a line and a wave
        skill: 2
        variants:
          - {k: 8}
          - {k: 16}
          - {k: 24}
        prompt: |
          The graphs of $y = @{k}x$ and $y = @{k}x\sin x$ meet at the origin. What is the area of the region between them, from the origin to the first point where they meet with $x > 0$?
        choice:
          right: {value: k * pi^2 / 8 - k, text: '$@{coef(k / 8, "\pi^2")} - @{k}$'}
          wrong:
            - value: k * pi^2 / 8 + k
              text: $@{coef(k / 8, "\pi^2")} + @{k}$
              why: That takes $v = \cos x$ in the integration by parts. The antiderivative of the sine is $-\cos x$.
            - value: k * pi^2 / 2 - k * pi
              text: $@{k / 2}\pi^2 - @{k}\pi$
              why: That runs to $x = \pi$, where the wave meets the axis. It meets the line earlier, where $\sin x = 1$.
            - value: k * pi^2 / 4 - k
              text: $@{k / 4}\pi^2 - @{k}$
              why: That integrates $@{k}x$ as $@{k}x^2$, without halving.
        verify: 'near(answer, integrate(f(t) = k*t - k*t*sin(t), 0, argmax(g(t) = sin(t), 0.1, 3)), 1e-4)'
        steps:
          - title: Find where the graphs meet
            text: |
              For $x > 0$ they meet where $\sin x = 1$, first at $x = \pi/2$. Before that $\sin x < 1$, so the line is on top.
          - title: Find the area under the wave
            text: |
              Parts with $u = x$ and $v = -\cos x$ gives
              $$@{k}\Big[\sin x - x\cos x\Big]_0^{\pi/2} = @{k}$$
          - title: Subtract it from the area under the line
            text: |
              The line has the antiderivative $@{k / 2}x^2$.
              $$@{k / 2}\left(\frac{\pi}{2}\right)^2 - @{k} = @{coef(k / 8, "\pi^2")} - @{k}$$
        takeaway: Two curves can close off a region by touching, without crossing.
      - id: distance-with-parts
        title: Distance traveled with a reversal
        skill: 1
        kind: chain
        variants:
          - {k: 2}
          - {k: 3}
          - {k: 5}
        prompt: |
          A particle moves along a line with velocity $v(t) = @{k}t\cos t$. What total distance does it travel from $t = 0$ to $t = 3\pi/2$?
        choice:
          show: '$@{pifrac(it[1])} @{signed(it[2])}$'
          right: {value: '[5*k/2, -k]'}
          wrong:
            - value: '[3*k/2, k]'
              why: That is the size of the displacement. The forward and backward stretches partly cancel in it.
            - value: '[5*k/2, k]'
              why: That adds the antiderivative's value at $t = 0$. It is subtracted, as at any lower limit.
            - value: '[k/2, -k]'
              why: That covers only the forward stretch, up to the turn at $t = \pi/2$.
        verify: 'S(t) = abs(k*t*cos(t)); near(answer[1]*pi + answer[2], integrate(S, 0, pi/2) + integrate(S, pi/2, 3*pi/2))'
        steps:
          - title: Find where the particle turns
            text: |
              For $t > 0$ the velocity has the sign of $\cos t$. It is positive until $\pi/2$ and negative from there to $3\pi/2$.
          - title: Find a position function
            text: |
              Integrate by parts, differentiating the factor $@{k}t$.
              $$\begin{aligned} x(t) &= @{k}t\sin t - \int @{k}\sin t\,dt \\ &= @{k}t\sin t + @{k}\cos t \end{aligned}$$
              At the start, the turn and the end, this is $@{k}$, $@{pifrac(k, 2)}$ and $@{pifrac(-3 * k, 2)}$.
          - title: Add the lengths of the two stretches
            text: |
              It goes forward $@{pifrac(k, 2)} - @{k}$, then back $@{pifrac(k, 2)} + @{pifrac(3 * k, 2)} = @{2 * k}\pi$. Both count as positive.
              $$@{pifrac(k, 2)} - @{k} + @{2 * k}\pi = @{pifrac(5 * k, 2)} - @{k}$$
        takeaway: For total distance, evaluate one antiderivative at every turning point and add the sizes of the changes.
      - id: finite-gap-between-tails
        title: The gap between two slow tails
        skill: 2
        kind: chain
        variants:
          - {k: 4, c: 2}
          - {k: 6, c: 4}
          - {k: 10, c: 6}
        prompt: |
          What is the area of the unbounded region to the right of $x = 1$ between these curves?
          $$y = \frac{@{k}}{x} \qquad y = \frac{@{k}x}{x^2 + @{c}}$$
        choice:
          show: '$@{it}\ln @{1 + c}$'
          right: {value: k / 2}
          wrong:
            - value: k
              why: That drops the square root when combining the logarithms. The lower curve integrates to only $@{k / 2}\ln(x^2 + @{c})$.
            - value: '0'
              text: $0$
              why: That is the antiderivative's limit at infinity. Its value at $x = 1$ must still be subtracted.
            - value: Infinity
              text: It is infinite
              why: The area under each curve is infinite, but the gap between them shrinks like $1/x^3$.
        verify: 'abs(answer*log(1 + c) - integrate(f(t) = k*c/(t*(t^2 + c)), 1, Infinity)) < 1e-4'
        steps:
          - title: Decide which curve is on top
            text: |
              Write $@{k}/x$ as $@{k}x/x^2$. It has the same numerator as the other curve and a smaller denominator, so it is always higher.
          - title: Integrate the gap as one logarithm
            text: |
              The lower curve takes the substitution $u = x^2 + @{c}$.
              $$\begin{aligned} &@{k}\ln x - @{k / 2}\ln(x^2 + @{c}) \\ &= @{k}\ln\frac{x}{\sqrt{x^2 + @{c}}} \end{aligned}$$
          - title: Evaluate from 1 to infinity
            text: |
              The fraction approaches 1 as $x \to \infty$, so its logarithm approaches 0.
              $$0 - @{k}\ln\frac{1}{\sqrt{@{1 + c}}} = @{k / 2}\ln @{1 + c}$$
        takeaway: Two curves with infinite areas under them can still have a finite area between them.
      - id: crossing-exponential-tails
        title: Total area between two decaying curves
        skill: 2
        kind: chain
        variants:
          - {c: 2}
          - {c: 3}
          - {c: 5}
        prompt: |
          What is the total area between the graphs of $y = @{c}e^{-x}$ and $y = xe^{-x}$ for $x \ge 0$?
        choice:
          right: {value: c - 1 + 2 * exp(-c), text: '$@{c - 1} + 2e^{-@{c}}$'}
          wrong:
            - value: c - 1
              text: $@{c - 1}$
              why: That uses one integral throughout, so the area beyond the crossing is subtracted.
            - value: c - 1 + exp(-c)
              text: $@{c - 1} + e^{-@{c}}$
              why: That is only the bounded part, up to the crossing at $x = @{c}$.
            - value: c + 1
              text: $@{c + 1}$
              why: That adds the areas under the two curves, which counts the region below both of them.
        verify: 'g(t) = abs(c*exp(-t) - t*exp(-t)); near(answer, integrate(g, 0, c) + integrate(g, c, 60))'
        steps:
          - title: Find where the curves cross
            text: |
              Their difference is $(@{c} - x)e^{-x}$. It is positive before $x = @{c}$ and negative after, so there are two regions.
          - title: Find an antiderivative of the difference
            text: |
              Use parts with $u = @{c} - x$ and $v = -e^{-x}$.
              $$\begin{aligned} F(x) &= (x - @{c})e^{-x} - \int e^{-x}\,dx \\ &= (x - @{c - 1})e^{-x} \end{aligned}$$
          - title: Measure each region
            text: |
              We have $F(0) = -@{c - 1}$ and $F(@{c}) = e^{-@{c}}$, and $F(x) \to 0$ as $x \to \infty$. So $F$ rises by $@{c - 1} + e^{-@{c}}$ and then falls by $e^{-@{c}}$. Both count as area:
              $$@{c - 1} + 2e^{-@{c}}$$
        takeaway: Split an area at every crossing, even when the last piece runs out to infinity.
  - id: volumes
    title: Volumes with Harder Integrals
    cards:
      - title: Volume adds up slices
        text: |
          Every volume here is $\int A\,dx$ or $\int A\,dy$, where $A$ is the area of a slice.

          | Slice | Area |
          |---|---|
          | Square of side $s$ | $s^2$ |
          | Semicircle of diameter $s$ | $\pi s^2/8$ |
          | Disk | $\pi R^2$ |
          | Washer | $\pi(R^2 - r^2)$ |

          Disks and washers are perpendicular to the axis of revolution, so a vertical axis calls for $dy$. Measure both radii **from that axis**.
      - title: Square first, then choose the technique
        text: |
          Squaring changes the integrand, so pick a technique only afterward. Revolving the region under $y = \sqrt{\ln x}$ on $[1, e]$ about the $x$-axis gives
          $$\begin{aligned} V &= \pi\int_1^e \ln x\,dx \\ &= \pi\Big[x\ln x - x\Big]_1^e = \pi \end{aligned}$$
          Squaring can change convergence too. The region under $y = 1/x$ for $x \ge 1$ has infinite area, yet its solid of revolution has volume $\pi$, because $\int_1^{\infty} x^{-2}\,dx = 1$.
    problems:
      - id: four-solids-one-region
        title: Four solids from one region
        skill: 3
        variants:
          - {c: 2}
          - {c: 3}
        prompt: |
          Region $R$ lies between $y = \ln x$ and the $x$-axis for $1 \le x \le e$. Each solid below is built on $R$ and has volume $\int_1^e A(x)\,dx$, with slices perpendicular to the $x$-axis. Writing $h = \ln x$, match each solid to $A(x)$.
        match:
          - left: Revolved about $y = 0$
            right: $\pi h^2$
            why: The region touches this axis, so each slice is a disk of radius $h$.
          - left: Revolved about $y = -@{c}$
            right: $\pi(h^2 + @{2 * c}h)$
            why: The washer has radii $h + @{c}$ and @{c}.
          - left: Revolved about $y = @{c}$
            right: $\pi(@{2 * c}h - h^2)$
            why: The washer has radii @{c} and $@{c} - h$.
          - left: Semicircular cross sections
            right: $\pi h^2/8$
            why: The diameter is $h$, so the slice is half of a disk of radius $h/2$.
        steps:
          - title: Start with the slices that have no hole
            text: |
              About the $x$-axis, $h$ is a radius, giving $\pi h^2$. For a semicircle standing on $R$, it is a diameter.
              $$\frac{\pi}{2}\left(\frac{h}{2}\right)^2 = \frac{\pi h^2}{8}$$
          - title: Measure from the axis below the region
            text: |
              From $y = -@{c}$, the curve is the far edge and the $x$-axis is the near one.
              $$(h + @{c})^2 - @{c}^2 = h^2 + @{2 * c}h$$
          - title: Measure from the axis above the region
            text: |
              From $y = @{c}$ the roles swap, and the $x$-axis is the far edge.
              $$@{c}^2 - (@{c} - h)^2 = @{2 * c}h - h^2$$
        takeaway: The outer radius runs to whichever edge of the region is farther from the axis.
      - id: endless-square-sections
        title: An endless solid with square slices
        skill: 3
        variants:
          - {a: 3, b: 4}
          - {a: 5, b: 6}
          - {a: 4, b: 10}
        prompt: |
          The base of a solid is the unbounded region in the first quadrant under $y = @{a}e^{-x/@{b}}$. Its cross sections perpendicular to the $x$-axis are squares. Find its volume.
        number:
          answer: a^2 * b / 2
          slips:
            - value: a * b
              why: That is the area of the base. Each slice has the area $y^2$.
            - value: a^2 * b
              why: That squares the coefficient but not the exponential, whose exponent doubles.
        verify: 'near(answer, integrate(f(t) = (a*exp(-t/b))^2, 0, Infinity), 1e-5)'
        steps:
          - title: Find the area of one slice
            text: |
              The side of each square is the height of the curve. Squaring doubles the exponent.
              $$A(x) = @{a^2}e^{-x/@{b / 2}}$$
          - title: Add the slices up to a finite bound
            text: |
              An antiderivative is $-@{a^2 * b / 2}e^{-x/@{b / 2}}$.
              $$\int_0^c A(x)\,dx = @{a^2 * b / 2}\left(1 - e^{-c/@{b / 2}}\right)$$
          - title: Let the bound go to infinity
            text: |
              The exponential approaches 0, so the volume is @{a^2 * b / 2}, although the solid never ends.
        takeaway: Squaring an exponential doubles its decay rate, which halves the factor that integration brings out.
      - id: semicircles-on-arch
        title: Semicircular slices on an arch
        skill: 3
        kind: chain
        variants:
          - {k: 4}
          - {k: 2}
          - {k: 6}
        prompt: |
          The base of a solid is the region between $y = @{k}\sqrt{x\sin x}$ and the $x$-axis for $0 \le x \le \pi$. Each cross section perpendicular to the $x$-axis is a semicircle with its diameter in the base. What is the volume?
        choice:
          show: '$@{it == 1 ? "" : frac(it)}\pi^2$'
          right: {value: k^2 / 8}
          wrong:
            - value: k^2 / 2
              why: That uses the height of the curve as the radius. It is the diameter.
            - value: k^2 / 4
              why: That uses whole circles with this diameter. Each slice is half of one.
            - value: k^2
              why: That is the volume from revolving the region about the $x$-axis.
        verify: 'near(answer*pi^2, integrate(f(t) = 0.5*pi*(k*sqrt(abs(t*sin(t)))/2)^2, 0, pi))'
        steps:
          - title: Write the area of a slice
            text: |
              The radius is half the curve's height, and squaring removes the root.
              $$A = \frac{\pi}{2}\left(\frac{y}{2}\right)^2 = @{pifrac(k^2, 8)}\,x\sin x$$
          - title: Integrate the product by parts
            text: |
              With $u = x$ and $v = -\cos x$, the function $x\sin x$ has the antiderivative $\sin x - x\cos x$.
              $$\Big[\sin x - x\cos x\Big]_0^{\pi} = \pi$$
          - title: Restore the constant factor
            text: |
              One factor of $\pi$ comes from the slice and one from the integral.
              $$V = @{pifrac(k^2, 8)} \cdot \pi = @{frac(k^2, 8)}\pi^2$$
        takeaway: A semicircle on a diameter $s$ has area $\pi s^2/8$, one eighth of a disk of radius $s$.
      - id: disks-with-partial-fractions
        title: A spool-shaped solid
        skill: 3
        kind: chain
        variants:
          - {k: 2, c: 4}
          - {k: 3, c: 6}
          - {k: 4, c: 8}
        let:
          K: k^2 / c
        prompt: |
          The region under this curve and above the $x$-axis, from $x = 1$ to $x = @{c - 1}$, is revolved about the $x$-axis. What is the volume of the solid?
          $$y = \frac{@{k}}{\sqrt{@{c}x - x^2}}$$
        choice:
          show: '$@{pifrac(it)}\ln @{c - 1}$'
          right: {value: 2 * K}
          wrong:
            - value: 2 * k^2
              why: That splits the fraction without dividing each part by @{c}.
            - value: K
              why: That takes the antiderivative to be zero at $x = 1$, where the term $\ln(@{c} - x)$ is not.
            - value: '0'
              text: $0$
              why: That integrates $1/(@{c} - x)$ without its minus sign, so the two logarithms seem to cancel.
        verify: 'near(answer*pi*log(c - 1), integrate(f(t) = pi*(k/sqrt(c*t - t^2))^2, 1, c - 1))'
        steps:
          - title: Write the disk integral
            text: |
              Each disk has radius $y$, and squaring leaves a denominator that factors.
              $$V = \pi\int_1^{@{c - 1}} \frac{@{k^2}}{x(@{c} - x)}\,dx$$
          - title: Split into partial fractions
            text: |
              The fractions $1/x$ and $1/(@{c} - x)$ add to give @{c} on top, so each needs the factor $@{k^2}/@{c}$.
              $$V = @{pifrac(K)}\int_1^{@{c - 1}} \left(\frac{1}{x} + \frac{1}{@{c} - x}\right)dx$$
          - title: Integrate and evaluate
            text: |
              An antiderivative is $\ln x - \ln(@{c} - x)$. It is $\ln @{c - 1}$ at the upper limit and $-\ln @{c - 1}$ at the lower one.
              $$V = @{pifrac(K)} \cdot 2\ln @{c - 1} = @{pifrac(2 * K)}\ln @{c - 1}$$
        takeaway: A root in a radius disappears when squared, often leaving a job for partial fractions.
      - id: bowl-about-y-axis
        title: A bowl around the vertical axis
        skill: 3
        kind: chain
        variants:
          - {b: 3}
          - {b: 4}
          - {b: 5}
        prompt: |
          The region bounded by $y = e^x$, the line $y = e^@{b}$ and the $y$-axis is revolved about the $y$-axis. What is the volume of the solid?
        figures:
          - alt: The region R lies to the right of the y-axis, above the exponential curve and below a horizontal line.
            plot: |
              x 0..@{b + 1} "x" bare
              y 0..@{round(1.15 * exp(b))} "y" bare
              axes nogrid height=140
              shade exp(@{b}), exp(x) on=0..@{b} "R"
              fn exp(x) "y = e^x" at=@{b - 0.6} right
              line 0,exp(@{b}) @{b},exp(@{b}) orange
              ytick exp(@{b}) "e^@{b}"
        choice:
          show: '$\pi(@{it[1]}e^@{b} @{signed(it[2])})$'
          right: {value: '[b^2 - 2*b + 2, -2]'}
          wrong:
            - value: '[b - 1, 1]'
              why: That integrates the radius $\ln y$ without squaring it.
            - value: '[b^2 + 2*b - 2, 2]'
              why: That adds the integral of $2\ln y$ after the first round of parts. It is subtracted.
            - value: '[b^2 - b + 1, -1]'
              why: That differentiates $(\ln y)^2$ without the factor 2.
        verify: 'near(pi*(answer[1]*exp(b) + answer[2]), integrate(f(t) = 2*pi*t*(exp(b) - exp(t)), 0, b))'
        steps:
          - title: Slice perpendicular to the axis
            text: |
              The disks are horizontal, with radius $x = \ln y$. They run from $y = 1$, where the curve meets the axis, up to the line.
              $$V = \pi\int_1^{e^@{b}} (\ln y)^2\,dy$$
          - title: Integrate by parts twice
            text: |
              With $u = (\ln y)^2$ and $v = y$, we get $y(\ln y)^2 - 2\int \ln y\,dy$. A second round gives $y\ln y - y$ for that integral, so an antiderivative is
              $$y\left[(\ln y)^2 - 2\ln y + 2\right]$$
          - title: Evaluate at both heights
            text: |
              At the top $\ln y = @{b}$, so the bracket is $@{b^2} - @{2 * b} + 2 = @{b^2 - 2 * b + 2}$. At $y = 1$ it is 2.
              $$V = \pi(@{b^2 - 2 * b + 2}e^@{b} - 2)$$
        takeaway: Revolving about the $y$-axis needs the radius and the limits in terms of $y$.
      - id: endless-washers
        title: An endless region around a lower axis
        skill: 3
        kind: chain
        variants:
          - {a: 2, c: 3}
          - {a: 4, c: 2}
          - {a: 6, c: 1}
        prompt: |
          The unbounded region between $y = @{a}xe^{-x}$ and the $x$-axis, for $x \ge 0$, is revolved about the line $y = -@{c}$. What is the volume of the solid?
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: a^2 / 4 + 2 * a * c}
          wrong:
            - value: a^2 / 4
              why: That squares the difference of the radii. A washer needs the difference of their squares.
            - value: a^2 / 4 + a * c
              why: That expands $(y + @{c})^2$ without doubling the middle term.
            - value: Infinity
              text: It is infinite
              why: That leaves the hole filled in. Once the inner radius @{c} is removed, the slices shrink fast enough.
        verify: 'abs(answer - integrate(f(t) = (a*t*exp(-t) + c)^2 - c^2, 0, 30)) < 1e-4'
        steps:
          - title: Find the area of a washer
            text: |
              Measured from $y = -@{c}$, the outer radius is $y + @{c}$ and the inner one is @{c}. The constant squares cancel.
              $$\begin{aligned} A &= \pi(y^2 + @{2 * c}y) \\ &= \pi(@{a^2}x^2e^{-2x} + @{2 * a * c}xe^{-x}) \end{aligned}$$
          - title: Integrate the term with a single x
            text: |
              In parts, the boundary term $-xe^{-x}$ is zero at 0 and approaches zero at infinity.
              $$\int_0^{\infty} xe^{-x}\,dx = \int_0^{\infty} e^{-x}\,dx = 1$$
          - title: Integrate the squared term
            text: |
              This takes two rounds, and the boundary terms vanish in the same way.
              $$\begin{aligned} \int_0^{\infty} x^2e^{-2x}\,dx &= \int_0^{\infty} xe^{-2x}\,dx \\ &= \frac12\int_0^{\infty} e^{-2x}\,dx \\ &= \frac14 \end{aligned}$$
          - title: Combine the two
            text: |
              Weight each integral by its coefficient in the washer's area.
              $$V = \pi\left(\frac{@{a^2}}{4} + @{2 * a * c}\right) = @{a^2 / 4 + 2 * a * c}\pi$$
        takeaway: Subtract the squared radii before integrating to infinity, since each alone may diverge.
  - id: arc-length
    title: The Length of a Graph
    cards:
      - title: Add up tiny hypotenuses
        text: |
          A short piece of a smooth graph is almost straight, with run $dx$ and rise $f'(x)\,dx$. The Pythagorean theorem gives its length, and an integral adds the pieces.
          $$L = \int_a^b \sqrt{1 + (f'(x))^2}\,dx$$
          For $y = e^{3x}$, the derivative is $3e^{3x}$, so the integrand is $\sqrt{1 + 9e^{6x}}$. A straight segment needs no integral, only the distance formula.
        figures:
          - alt: A short piece of a curve is the hypotenuse of a right triangle with legs dx and dy.
            plot: |
              x 0..4 "x" bare
              y 0..4 "y" bare
              axes nogrid height=130
              fn 0.6 + x^2/5
              polygon 2,1.4 3.2,1.4 3.2,2.648 orange
              text 2.6,0.95 "dx"
              text 3.45,2 "dy"
      - title: Look for a perfect square
        text: |
          Few length integrals can be done exactly. One kind that can has $f' = A - B$ with $AB = \tfrac14$. Then the middle term of $(f')^2$ is $-\tfrac12$, and adding 1 just flips its sign:
          $$1 + (A - B)^2 = (A + B)^2$$
          For $f'(x) = \tfrac12 e^x - \tfrac12 e^{-x}$, the integrand becomes $\tfrac12 e^x + \tfrac12 e^{-x}$. Another kind has a linear expression under the root, which the power rule handles.
      - title: Reading the integral backward
        text: |
          To recover a function from its length integrand, take what is under the root, subtract 1, and take a square root.

          The integrand $\sqrt{1 + \cos^2 x}$ gives $f'(x) = \pm\cos x$, so $f(x)$ could be $\sin x + C$ or $-\sin x + C$. Length cannot tell a graph from its reflection or from a vertical shift. The direction of the graph settles the sign, and one point settles $C$.
    problems:
      - id: length-of-a-wave
        title: Setting up the length of a wave
        skill: 4
        variants:
          - {a: 3, k: 2}
          - {a: 2, k: 5}
          - {a: 4, k: 3}
        prompt: |
          Which integral gives the length of the graph of $y = @{a}\sin(@{k}x)$ from $x = 0$ to $x = 1$?
        choice:
          right: {value: '"1 + (a*k*cos(k*x))^2"', text: '$\int_0^1 \sqrt{1 + @{(a * k)^2}\cos^2(@{k}x)}\,dx$'}
          wrong:
            - value: '"1 + (a*cos(k*x))^2"'
              text: $\int_0^1 \sqrt{1 + @{a^2}\cos^2(@{k}x)}\,dx$
              why: That leaves the inner derivative @{k} out of the slope.
            - value: '"1 + (a*sin(k*x))^2"'
              text: $\int_0^1 \sqrt{1 + @{a^2}\sin^2(@{k}x)}\,dx$
              why: That squares the height. Length depends on the slope.
            - value: '"1 + a*k*cos(k*x)^2"'
              text: $\int_0^1 \sqrt{1 + @{a * k}\cos^2(@{k}x)}\,dx$
              why: That squares the cosine but not its coefficient.
        verify: 'near(integrate(g(t) = sqrt(at(answer, t)), 0, 1), sumOf(c(j) = hypot(0.002, a*sin(k*j/500) - a*sin(k*(j - 1)/500)), 1, 500), 1e-3)'
        steps:
          - title: Find the slope of the graph
            text: |
              The chain rule brings out a factor of @{k}.
              $$\frac{dy}{dx} = @{a * k}\cos(@{k}x)$$
          - title: Square the whole derivative
            text: |
              The coefficient is squared along with the cosine.
              $$\left(\frac{dy}{dx}\right)^2 = @{(a * k)^2}\cos^2(@{k}x)$$
          - title: Include the horizontal run
            text: |
              The run of each small piece contributes the 1 under the root.
              $$\int_0^1 \sqrt{1 + @{(a * k)^2}\cos^2(@{k}x)}\,dx$$
        takeaway: For arc length, differentiate first and then square everything, coefficient included.
      - id: three-halves-power-length
        title: The length of a power curve
        skill: 5
        variants:
          - {c: 3, p: 2, q: 5}
          - {c: 8, p: 3, q: 6}
          - {c: 15, p: 4, q: 7}
        let:
          b: q^2 - p^2
        prompt: |
          Find the length of the graph of $y = \tfrac23(x + @{c})^{3/2}$ from $x = 0$ to $x = @{b}$.
        number:
          answer: 2 * (q^3 - p^3) / 3
          slips:
            - value: q^3 - p^3
              why: That raises the exponent to $3/2$ without dividing by it.
            - value: 2 * q^3 / 3
              why: That takes the antiderivative to be zero at $x = 0$, where its base is @{p^2}.
        verify: 'f(t) = 2/3*(t + c)^1.5; w = (q^2 - p^2)/300; near(answer, sumOf(s(j) = hypot(w, f(j*w) - f((j - 1)*w)), 1, 300), 1e-4)'
        steps:
          - title: Differentiate and square
            text: |
              The $\tfrac23$ cancels the exponent that comes down.
              $$y' = \sqrt{x + @{c}}, \quad (y')^2 = x + @{c}$$
          - title: Write the length integral
            text: |
              Adding 1 leaves a linear expression under the root.
              $$L = \int_0^{@{b}} \sqrt{x + @{c + 1}}\,dx$$
          - title: Use the power rule
            text: |
              An antiderivative is $\tfrac23(x + @{c + 1})^{3/2}$, and its base runs from @{p^2} to @{q^2}.
              $$L = \tfrac23(@{q^3} - @{p^3}) = @{2 * (q^3 - p^3) / 3}$$
        takeaway: A power of $3/2$ has a linear squared slope, so its length can be found exactly.
      - id: function-from-length-integral
        title: A curve from its length integral
        skill: 6
        variants:
          - {n: 2, m: 2, V: 7}
          - {n: 3, m: 2, V: 5}
          - {n: 4, m: 3, V: 4}
        let:
          k: m * (n + 1)
        prompt: |
          The graph of $f$ passes through $(1, @{V})$. For every $b > 1$, its length from $x = 1$ to $x = b$ is
          $$\int_1^b \sqrt{1 + @{k^2}x^@{2 * n}}\,dx$$
          Which could be $f(x)$?
        choice:
          show: '$@{it[1]}x^@{it[2]} @{signed(it[3])}$'
          right: {value: '[-m, n + 1, V + m]'}
          wrong:
            - value: '[k, n, V - k]'
              why: That uses $@{k}x^@{n}$ as the function. It is the size of the derivative.
            - value: '[m, n + 1, V]'
              why: That has the right length, but it passes through $(0, @{V})$ and misses $(1, @{V})$.
            - value: '[-k, n + 1, V + k]'
              why: That raises the exponent without dividing by @{n + 1}, so the graph is too steep.
        verify: 'f(t) = answer[1]*t^answer[2] + answer[3]; near(f(1), V) and near(slope(f, 1.7)^2, (m*(n + 1))^2 * 1.7^(2*n), 1e-4)'
        steps:
          - title: Read the derivative from the integrand
            text: |
              What is added to 1 is the squared slope, so the slope may have either sign.
              $$f'(x) = \pm @{k}x^@{n}$$
          - title: Integrate both possibilities
            text: |
              A graph and its reflection have the same length, so keep both.
              $$f(x) = \pm @{m}x^@{n + 1} + C$$
          - title: Make each pass through the point
            text: |
              With $f(1) = @{V}$, the two candidates are
              $$@{m}x^@{n + 1} + @{V - m} \quad\text{and}\quad -@{m}x^@{n + 1} + @{V + m}$$
              Only the decreasing one is offered.
        takeaway: A length integral fixes the size of the slope but not its sign.
      - id: perimeter-of-region
        title: The perimeter of a region
        skill: 4
        kind: chain
        variants:
          - {a: 3, h: 4}
          - {a: 4, h: 3}
          - {a: 6, h: 8}
        let:
          K: h / a^2
          D: hypot(a, h)
        prompt: |
          A region is enclosed by the parabola $y = @{frac(K)}x^2$ and the line $y = @{frac(h, a)}x$. Which expression gives its perimeter?
        choice:
          show: '$@{it[1]} + \int_0^{@{it[2]}} \sqrt{1 + @{frac(it[3])}x^@{it[4]}}\,dx$'
          right: {value: '[D, a, 4*K^2, 2]'}
          wrong:
            - value: '[a + h, a, 4*K^2, 2]'
              why: That adds the segment's run and rise. Its length is their hypotenuse.
            - value: '[D, h, 4*K^2, 2]'
              why: That integrates up to the $y$-coordinate of the corner. An integral in $x$ stops at $x = @{a}$.
            - value: '[D, a, K^2, 4]'
              why: That squares the parabola's formula in place of its derivative.
        verify: 'near(answer[1] + integrate(g(t) = sqrt(1 + answer[3]*t^answer[4]), 0, answer[2]), hypot(a, h) + sumOf(s(j) = hypot(a/200, h*(j^2 - (j - 1)^2)/40000), 1, 200), 1e-4)'
        steps:
          - title: Find the corners of the region
            text: |
              Set the two formulas equal.
              $$@{frac(K)}x^2 = @{frac(h, a)}x$$
              This gives $x = 0$ or $x = @{a}$, so the corners are $(0, 0)$ and $(@{a}, @{h})$.
          - title: Measure the straight side
            text: |
              A segment needs only the distance formula.
              $$\sqrt{@{a}^2 + @{h}^2} = @{D}$$
          - title: Add the curved side
            text: |
              The parabola's slope is $@{frac(2 * K)}x$, and its square goes under the root.
              $$@{D} + \int_0^{@{a}} \sqrt{1 + @{frac(4 * K^2)}x^2}\,dx$$
        takeaway: A perimeter is the sum of the lengths of all the edges, each measured in the simplest way that fits it.
      - id: value-from-length-integral
        title: A function value from a length formula
        skill: 6
        kind: chain
        variants:
          - {c: 3, V: 20, t: 2}
          - {c: 2, V: 9, t: 4}
          - {c: 4, V: 15, t: 2}
        let:
          G: t^2 / 2 + c * t
        prompt: |
          For $x \ge 0$, a decreasing function $f$ has a continuous derivative, and $f(0) = @{V}$. For every $b > 0$, the length of its graph on $[0, b]$ is
          $$\int_0^b \sqrt{@{poly([1, 2 * c, c^2 + 1])}}\,dx$$
          What is $f(@{t})$?
        choice:
          show: '$@{it}$'
          right: {value: V - G}
          wrong:
            - value: V + G
              why: That takes the positive square root for the slope, but $f$ is decreasing.
            - value: V - (t + c)^2 / 2
              why: That uses @{V} as the constant in $-\tfrac12(x + @{c})^2 + C$, though the squared term is not zero at $x = 0$.
            - value: V - (t + c)
              why: That adds the slope at $x = @{t}$ to $f(0)$. The change in $f$ is the integral of the slope.
        verify: 'near(answer, ode(g(s, y) = -sqrt(s^2 + 2*c*s + c^2), 0, V, t), 1e-5)'
        steps:
          - title: Separate the 1 from the squared slope
            text: |
              The expression under the root is $1 + (f'(x))^2$, so subtract 1.
              $$\begin{aligned} (f'(x))^2 &= @{poly([1, 2 * c, c^2])} \\ &= (x + @{c})^2 \end{aligned}$$
          - title: Choose the sign of the slope
            text: |
              Since $f$ is decreasing and $x + @{c}$ is positive, $f'(x) = -(x + @{c})$.
          - title: Accumulate the change from the known value
            text: |
              By the Fundamental Theorem,
              $$\begin{aligned} f(@{t}) &= @{V} - \int_0^{@{t}} (x + @{c})\,dx \\ &= @{V} - (@{t^2 / 2} + @{c * t}) = @{V - G} \end{aligned}$$
        takeaway: The 1 in a length integrand may be hidden in the constant term, so subtract it before looking for a square.
      - id: perfect-square-length
        title: A length with a logarithm
        skill: 5
        kind: chain
        variants:
          - {m: 2, b: 5}
          - {m: 3, b: 7}
          - {m: 2, b: 3}
        let:
          P: (b^2 - 1) / (8 * m)
        prompt: |
          What is the length of this curve from $x = 1$ to $x = @{b}$?
          $$y = \frac{x^2}{@{8 * m}} - @{m}\ln x$$
        choice:
          show: '$@{m}\ln @{b} @{signed(frac(it))}$'
          right: {value: P}
          wrong:
            - value: -P
              why: That is the size of the change in $y$, which leaves the 1 out from under the root.
            - value: b - 1 - P
              why: That adds the horizontal and vertical changes, as if the root of a sum were the sum of the roots.
            - value: b^2 / (8 * m)
              why: That drops the lower limit. The logarithm is zero at $x = 1$, but the squared term is not.
        verify: 'f(t) = t^2/(8*m) - m*log(t); w = (b - 1)/400; near(m*log(b) + answer, sumOf(s(j) = hypot(w, f(1 + j*w) - f(1 + (j - 1)*w)), 1, 400), 1e-4)'
        steps:
          - title: Differentiate and expand the square
            text: |
              The slope is $\frac{x}{@{4 * m}} - \frac{@{m}}{x}$. Its two terms multiply to $-\tfrac14$, so
              $$(y')^2 = \frac{x^2}{@{16 * m^2}} - \frac12 + \frac{@{m^2}}{x^2}$$
          - title: Add 1 and factor again
            text: |
              The middle term becomes $+\tfrac12$, which makes the square of the sum.
              $$1 + (y')^2 = \left(\frac{x}{@{4 * m}} + \frac{@{m}}{x}\right)^2$$
          - title: Take the root and integrate
            text: |
              The sum is positive for $x \ge 1$, so it is the integrand.
              $$\begin{aligned} L &= \left[\frac{x^2}{@{8 * m}} + @{m}\ln x\right]_1^{@{b}} \\ &= @{m}\ln @{b} + @{frac(P)} \end{aligned}$$
        takeaway: When the squared slope has a middle term of $-\tfrac12$, adding 1 makes another perfect square.
