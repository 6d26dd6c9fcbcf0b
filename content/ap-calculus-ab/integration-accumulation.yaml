skills:
  - Estimate accumulated change with left, right, midpoint and trapezoidal sums
  - Translate between the limit of a Riemann sum and a definite integral
  - Evaluate integrals with signed areas and integral properties
  - Differentiate and analyze a function defined by an integral
  - Integrate with the basic antiderivative rules
  - Integrate by substitution, after dividing or completing the square if needed
lessons:
  - id: riemann-sums
    title: Riemann Sums
    cards:
      - title: Add up rate times width
        text: |
          The area under a rate graph is an accumulated change. To estimate it, cut the interval into pieces, multiply each width by a height, and add.

          A **left**, **right** or **midpoint** sum takes the height at that place in each piece. A **trapezoidal** sum uses the average of the two end heights. Widths in a table are often unequal. With heights 4, 6 and 10 at $t = 0$, 1 and 4, the trapezoidal sum is
          $$1(5) + 3(8) = 29$$
      - title: Too high or too low?
        text: |
          For left and right sums, look at **direction**. On an increasing function the left sum is too low, as pictured, and the right sum is too high. A decreasing function reverses this.

          For trapezoids, look at **concavity**. Their tops are chords, which lie above a graph that is concave up and below one that is concave down.
        figures:
          - alt: Four left-endpoint rectangles sit under a rising curve, leaving gaps above them.
            plot: |
              x 0..4 "x" step=1
              y 0..6 "y" bare
              axes height=120 nogrid
              histogram 0..4 1 1.25 2 3.25
              fn 1 + x^2/4 orange
      - title: The integral is a limit of sums
        text: |
          With $n$ equal pieces of $[a, b]$, the width is $\Delta x = (b - a)/n$ and the right endpoints are $x_k = a + k\,\Delta x$. The integral of $f$ from $a$ to $b$ is
          $$\lim_{n \to \infty} \sum_{k=1}^n f(x_k)\,\Delta x$$
          To read such a sum, find the input that steps with $k$. In the terms $\cos(1 + 4k/n) \cdot 4/n$, the input starts near 1, ends at 5, and steps by $4/n$. So the limit is $\int_1^5 \cos x\,dx$.
    problems:
      - id: right-sum-with-a-start
        title: Fuel in a tank from a right sum
        skill: 1
        variants:
          - {S: 50, R: [12, 9, 7, 4]}
          - {S: 80, R: [5, 8, 10, 15]}
          - {S: 35, R: [20, 14, 11, 6]}
        let:
          T: 2 * R[2] + 3 * R[3] + 4 * R[4]
        prompt: |
          A tank holds @{S} liters of fuel at $t = 0$. Fuel is added at $R(t)$ liters per minute.

          | $t$ (min) | $R(t)$ |
          |---|---|
          | 0 | @{R[1]} |
          | 2 | @{R[2]} |
          | 5 | @{R[3]} |
          | 9 | @{R[4]} |

          Use a right Riemann sum with the table's three subintervals to estimate the fuel in the tank at $t = 9$.
        number:
          answer: S + T
          unit: L
          slips:
            - value: T
              why: That is the fuel added. The tank already held @{S} liters.
            - value: S + 2 * R[1] + 3 * R[2] + 4 * R[3]
              why: That uses the rate at the start of each subinterval, which makes a left sum.
            - value: S + 3 * (R[2] + R[3] + R[4])
              why: That gives every subinterval a width of 3. The widths are 2, 3 and 4 minutes.
        verify: 'answer == iterate(add(v, j) = v + (j <= 2 ? R[2] : (j <= 5 ? R[3] : R[4])), S, 9)'
        steps:
          - title: Pair each width with a rate
            text: |
              The subintervals last 2, 3 and 4 minutes. A right sum uses the rate at the end of each, so $R(0)$ is not used.
          - title: Add the three amounts
            text: |
              Minutes times liters per minute gives liters.
              $$2(@{R[2]}) + 3(@{R[3]}) + 4(@{R[4]}) = @{T}\ \text{L}$$
          - title: Include what was there at the start
            text: |
              The sum estimates only the change in the fuel.
              $$@{S} + @{T} = @{S + T}\ \text{L}$$
        takeaway: A Riemann sum of a rate estimates a change, so add the starting amount to get a total.
      - id: midpoint-from-a-graph
        title: A midpoint sum from a graph
        skill: 1
        variants:
          - {Y: [1, 4, 5, 3, 1, -2, -3]}
          - {Y: [-3, -1, 2, 5, 4, 3, 1]}
          - {Y: [5, 4, 1, -2, -3, -1, 3]}
        prompt: |
          The graph of $f$ is shown. What is the midpoint Riemann sum for $\int_0^{12} f(x)\,dx$ with three subintervals of equal width?
        figures:
          - alt: A smooth curve has the heights @{Y} at x = 0, 2, 4, 6, 8, 10 and 12.
            plot: |
              x 0..12 "x" step=2
              y -4..6 "f(x)" step=1
              axes height=200
              curve 0,@{Y[1]} 2,@{Y[2]} 4,@{Y[3]} 6,@{Y[4]} 8,@{Y[5]} 10,@{Y[6]} 12,@{Y[7]} blue
              scatter 0,@{Y[1]} 2,@{Y[2]} 4,@{Y[3]} 6,@{Y[4]} 8,@{Y[5]} 10,@{Y[6]} 12,@{Y[7]} blue
        choice:
          show: $@{it}$
          right: {value: '4 * (Y[2] + Y[4] + Y[6])'}
          wrong:
            - value: 2 * (Y[2] + Y[4] + Y[6])
              why: That uses the spacing of the dots as the width. Each of the three subintervals is 4 wide.
            - value: 4 * (abs(Y[2]) + abs(Y[4]) + abs(Y[6]))
              why: That makes every height positive. A rectangle below the axis counts as negative.
            - value: 4 * (Y[1] + Y[3] + Y[5])
              why: That reads the heights at 0, 4 and 8, which gives the left sum.
        verify: 'answer == sumOf(h(j) = Y[2*ceil(j/4)], 1, 12)'
        steps:
          - title: Cut the interval and find the midpoints
            text: |
              Each piece is $12/3 = 4$ wide. The pieces $[0, 4]$, $[4, 8]$ and $[8, 12]$ have midpoints 2, 6 and 10.
          - title: Read the heights with their signs
            text: |
              The graph shows $f(2) = @{Y[2]}$, $f(6) = @{Y[4]}$ and $f(10) = @{Y[6]}$. The other dots are not used.
          - title: Multiply by the common width
            text: |
              Equal widths let us add the heights first.
              $$4(@{Y[2]} @{signed(Y[4])} @{signed(Y[6])}) = @{4 * (Y[2] + Y[4] + Y[6])}$$
        takeaway: A midpoint sum takes one signed height from the center of each piece and multiplies it by the piece's full width.
      - id: integral-to-sum
        title: Writing an integral as a limit
        skill: 2
        variants:
          - {a: 2, w: 3}
          - {a: 3, w: 4}
          - {a: 5, w: 2}
        prompt: |
          For which expression $T_k$ is this equation true?
          $$\int_{@{a}}^{@{a + w}} x^3\,dx = \lim_{n \to \infty} \sum_{k=1}^n T_k$$
        choice:
          right:
            value: '[a, w, w]'
            text: $\left(@{a} + \frac{@{w}k}{n}\right)^3 \cdot \frac{@{w}}{n}$
          wrong:
            - value: '[a, 1, w]'
              text: $\left(@{a} + \frac{k}{n}\right)^3 \cdot \frac{@{w}}{n}$
              why: Those inputs step by only $1/n$, so they stop at @{a + 1} and never reach @{a + w}.
            - value: '[0, w, w]'
              text: $\left(\frac{@{w}k}{n}\right)^3 \cdot \frac{@{w}}{n}$
              why: That leaves out the starting point, so the inputs run from 0 to @{w}.
            - value: '[a, a + w, a + w]'
              text: $\left(@{a} + \frac{@{a + w}k}{n}\right)^3 \cdot \frac{@{a + w}}{n}$
              why: That uses the upper limit as the length of the interval, so the inputs run on to @{2 * a + w}.
        verify: near(sumOf(T(k) = (answer[1] + answer[2]*k/500)^3*answer[3]/500, 1, 500), integrate("x^3", a, a + w), 0.01)
        steps:
          - title: Find the width of one piece
            text: |
              The interval's length is shared among $n$ pieces.
              $$\Delta x = \frac{@{a + w} - @{a}}{n} = \frac{@{w}}{n}$$
          - title: Locate the right end of piece k
            text: |
              Start at the lower limit and take $k$ steps. At $k = n$ this gives @{a + w}, as it should.
              $$x_k = @{a} + \frac{@{w}k}{n}$$
          - title: Multiply height by width
            text: |
              The height is the integrand at $x_k$.
              $$T_k = \left(@{a} + \frac{@{w}k}{n}\right)^3 \cdot \frac{@{w}}{n}$$
        takeaway: The same width appears twice in a Riemann sum, once as the step between inputs and once as the multiplier.
      - id: which-way-the-sums-err
        title: Functions for which two sums err as described
        skill: 1
        kind: chain
        variants:
          - {left: high, trap: low, key: cosine}
          - {left: high, trap: high, key: reciprocal}
          - {left: low, trap: low, key: logarithm}
        prompt: |
          As estimates of $\int_1^3 f(x)\,dx$, a left Riemann sum is too **@{left}** and a trapezoidal sum is too **@{trap}**. Which could be $f(x)$?
        choice:
          pick: key
          options:
            - id: cosine
              text: $\cos(x/2)$
              why: Its chords lie below it, not above, and it falls on this interval. So its trapezoidal sum is low and its left sum is high.
            - id: reciprocal
              text: $1/x^2$
              why: A falling graph need not be concave down. This one is concave up, so its trapezoidal sum is too high.
            - id: logarithm
              text: $\ln x$
              why: That mixes up left and right. This function increases, so each left endpoint is the lowest point of its piece.
            - id: exponential
              text: $e^{x/2}$
              why: It increases and is concave up, so its left sum is too low while its trapezoidal sum is too high.
        verify: 'f(t) = answer == "cosine" ? cos(t/2) : (answer == "reciprocal" ? 1/t^2 : (answer == "logarithm" ? log(t) : exp(t/2))); I = integrate(f, 1, 3); ((f(1) + f(2) > I) == (left == "high")) and ((f(1)/2 + f(2) + f(3)/2 > I) == (trap == "high"))'
        steps:
          - title: Turn the left sum's error into a direction
            text: |
              All four functions move one way on $[1, 3]$. A left sum is too @{left} when each piece starts at its @{left}est point, so we need one that is @{left == "high" ? "decreasing" : "increasing"}.
          - title: Turn the trapezoids' error into a bend
            text: |
              Trapezoids are too @{trap} when the chords lie @{trap == "high" ? "above" : "below"} the graph, so we need one that is concave @{trap == "high" ? "up" : "down"}.
          - title: Check the signs of both derivatives
            text: |
              On $[1, 3]$ the angle $x/2$ stays below $\pi/2$, so each sign holds throughout.

              | $f(x)$ | $f'$ | $f''$ |
              |---|---|---|
              | $\cos(x/2)$ | $-$ | $-$ |
              | $1/x^2$ | $-$ | $+$ |
              | $\ln x$ | $+$ | $-$ |
              | $e^{x/2}$ | $+$ | $+$ |

              Only the @{key} has both of the signs that we need.
        takeaway: Direction decides the error of a left or right sum, and concavity decides the error of a trapezoidal sum.
      - id: sum-of-powers
        title: The limit of a sum of powers
        skill: 2
        kind: chain
        variants:
          - {p: 3, c: 2}
          - {p: 2, c: 3}
          - {p: 4, c: 2}
        prompt: |
          Which integral equals this limit?
          $$\lim_{n \to \infty} \frac{1^@{p} + 2^@{p} + \cdots + (@{c}n)^@{p}}{n^@{p + 1}}$$
        choice:
          right:
            value: '[c, p, 1]'
            text: $\int_0^{@{c}} x^@{p}\,dx$
          wrong:
            - value: '[1, p, 1]'
              text: $\int_0^{1} x^@{p}\,dx$
              why: That stops after $n$ terms. There are $@{c}n$ terms, so the inputs $k/n$ run up to @{c}.
            - value: '[c, p + 1, 1]'
              text: $\int_0^{@{c}} x^@{p + 1}\,dx$
              why: That takes the power from the denominator. One of those factors of $n$ belongs to the width, not to the height.
            - value: '[1, p, c]'
              text: $\int_0^{1} (@{c}x)^@{p}\,dx$
              why: That has the right range of heights but squeezes them into a width of 1. The $@{c}n$ strips cover a width of @{c}.
        verify: near(integrate(f(t) = (answer[3]*t)^answer[2], 0, answer[1]), sumOf(T(k) = k^p, 1, 400*c)/400^(p + 1), 0.01)
        steps:
          - title: Split each term into a height and a width
            text: |
              Give @{p} factors of $n$ to the power and keep one aside.
              $$\frac{k^@{p}}{n^@{p + 1}} = \left(\frac{k}{n}\right)^@{p} \cdot \frac{1}{n}$$
          - title: Identify the function and the step
            text: |
              The inputs $x_k = k/n$ are $1/n$ apart, which matches the factor kept aside. So this is a Riemann sum for $x^@{p}$.
          - title: See where the inputs start and end
            text: |
              The smallest is $1/n$, which approaches 0. The largest has $k = @{c}n$ and equals @{c}. The limit is
              $$\int_0^{@{c}} x^@{p}\,dx$$
        takeaway: The first and last inputs of a Riemann sum give the limits of its integral.
      - id: trapezoids-with-units
        title: A train's distance from trapezoids
        skill: 1
        kind: chain
        variants:
          - {V: [20, 60, 100, 80]}
          - {V: [40, 80, 120, 100]}
          - {V: [100, 80, 40, 20]}
        let:
          A: (V[1] + V[2]) / 2
          B: (V[2] + V[3]) / 2
          C: (V[3] + V[4]) / 2
          T: (A + 2 * B + 3 * C) / 10
        prompt: |
          The table gives a train's speed at four times.

          | Time (min) | Speed (km/h) |
          |---|---|
          | 0 | @{V[1]} |
          | 6 | @{V[2]} |
          | 18 | @{V[3]} |
          | 36 | @{V[4]} |

          Using a trapezoidal sum with these three subintervals, about how far does the train travel in the 36 minutes?
        choice:
          show: '@{it} km'
          right: {value: T}
          wrong:
            - value: (A + B + C) / 5
              why: That treats the subintervals as 12 minutes each. They last 6, 12 and 18 minutes.
            - value: (V[1] + 2 * V[2] + 3 * V[3]) / 10
              why: That holds each starting speed for the whole subinterval, which is a left sum.
            - value: 2 * T
              why: That adds the two end speeds of each trapezoid without halving.
        verify: 'v(t) = t < 6 ? V[1] + (V[2] - V[1])*t/6 : (t < 18 ? V[2] + (V[3] - V[2])*(t - 6)/12 : V[3] + (V[4] - V[3])*(t - 18)/18); near(answer, integrate(v, 0, 36)/60, 1e-5)'
        steps:
          - title: Put the widths in the speed's time unit
            text: |
              The speeds are per hour. The subintervals of 6, 12 and 18 minutes are 0.1, 0.2 and 0.3 hour.
          - title: Average the end speeds of each subinterval
            text: |
              A trapezoid's area is its width times its average height. In km/h,
              $$\begin{aligned} (@{V[1]} + @{V[2]})/2 &= @{A} \\ (@{V[2]} + @{V[3]})/2 &= @{B} \\ (@{V[3]} + @{V[4]})/2 &= @{C} \end{aligned}$$
          - title: Weight each average by its own width
            text: |
              Hours times kilometers per hour gives kilometers.
              $$0.1(@{A}) + 0.2(@{B}) + 0.3(@{C}) = @{T}$$
              The train travels about @{T} km.
        takeaway: With unequal widths, work out each trapezoid separately, in units that match the rate.
      - id: sum-with-a-hidden-factor
        title: A sum whose multiplier is not its step
        skill: 2
        kind: chain
        variants:
          - {a: 2, w: 3}
          - {a: 3, w: 5}
          - {a: 4, w: 2}
        prompt: |
          Which expression equals this limit?
          $$\lim_{n \to \infty} \frac{1}{n} \sum_{k=1}^n \ln\left(@{a} + \frac{@{w}k}{n}\right)$$
        choice:
          right:
            value: integrate("log(x)", a, a + w) / w
            text: $\frac{1}{@{w}}\int_{@{a}}^{@{a + w}} \ln x\,dx$
          wrong:
            - value: integrate("log(x)", a, a + w)
              text: $\int_{@{a}}^{@{a + w}} \ln x\,dx$
              why: That would need each term to be multiplied by the step $@{w}/n$. The sum has only $1/n$.
            - value: integrate("log(a + x)", 0, 1)
              text: $\int_{0}^{1} \ln(@{a} + x)\,dx$
              why: With $x = k/n$ the interval is $[0, 1]$, but the integrand is then $\ln(@{a} + @{w}x)$.
            - value: integrate("log(a + x)", a, a + w) / w
              text: $\frac{1}{@{w}}\int_{@{a}}^{@{a + w}} \ln(@{a} + x)\,dx$
              why: That counts the shift by @{a} twice, in the limits and again in the integrand.
        verify: near(answer, sumOf(T(k) = log(a + w*k/500), 1, 500)/500, 0.005)
        steps:
          - title: Follow the input of the logarithm
            text: |
              Let $x_k = @{a} + @{w}k/n$. These inputs run from just above @{a} to @{a + w}, in steps of $\Delta x = @{w}/n$.
          - title: Make the multiplier match the step
            text: |
              A Riemann sum multiplies each height by $\Delta x$, but this one has $1/n$.
              $$\frac{1}{n} = \frac{1}{@{w}} \cdot \frac{@{w}}{n} = \frac{1}{@{w}}\,\Delta x$$
          - title: Pass to the integral
            text: |
              The constant stays outside while the sum of $\ln(x_k)\,\Delta x$ becomes an integral.
              $$\frac{1}{@{w}} \int_{@{a}}^{@{a + w}} \ln x\,dx$$
        takeaway: If a sum's multiplier differs from the step between its inputs, the ratio stays as a constant factor.
  - id: areas-and-accumulation
    title: Signed Areas and Accumulation Functions
    cards:
      - title: Signed area and its rules
        text: |
          From left to right, an integral counts area above the axis as positive and area below as negative. If the region is made of triangles or parts of circles, geometry is enough.

          Integrals split over sums, and constant factors come out. A constant $c$ integrates to $c(b - a)$. Adjoining intervals add, and swapping the limits changes the sign.
          $$\int_a^b f + \int_b^c f = \int_a^c f$$
          $$\int_b^a f = -\int_a^b f$$
      - title: The Fundamental Theorem
        text: |
          For a continuous $f$, the **accumulation function**
          $$g(x) = \int_a^x f(t)\,dt$$
          has $g(a) = 0$ and $g'(x) = f(x)$. So on a graph of $f$, signed **area** gives $g$, **height** gives $g'$, and **slope** gives $g''$.

          Here, with $a = 0$, the area gives $g(2) = 4$. The height gives $g'(2) = 3$, and the slope gives $g''(2) = 1$. All the usual tests for extrema and concavity now apply to $g$.
        figures:
          - alt: The line f rises from (0, 1) through (2, 3). The region under it from 0 to 2 is shaded.
            plot: |
              x 0..3 "t" step=1
              y 0..4 "f(t)" step=1
              axes height=120
              shade 1 + x on=0..2 "g(2)"
              fn 1 + x
              point 2,3
      - title: A limit that is a function
        text: |
          If the upper limit is a function of $x$, the integral is a composite. Put the limit into the integrand, then multiply by the limit's derivative.
          $$\frac{d}{dx} \int_1^{5x} e^{t^2}\,dt = 5e^{25x^2}$$
          If the variable is in the **lower** limit, swap the limits first, which brings in a minus sign. You never need an antiderivative for this.
    problems:
      - id: piece-of-an-integral
        title: One piece of an integral from two others
        skill: 3
        variants:
          - {k: 2, c: 3, A: 40, B: 4}
          - {k: 3, c: 2, A: 36, B: -5}
          - {k: 5, c: 4, A: 34, B: 7}
        let:
          W: (A - 6 * c) / k
        prompt: |
          The function $f$ is continuous, and
          $$\int_1^7 (@{k}f(x) + @{c})\,dx = @{A}$$
          $$\int_7^4 f(x)\,dx = @{B}$$
          Find $\int_1^4 f(x)\,dx$.
        number:
          answer: W + B
          slips:
            - value: W - B
              why: That takes $@{B}$ as the integral from 4 to 7. The given one runs from 7 to 4, so its sign must be changed.
            - value: (A - c) / k + B
              why: That integrates the constant @{c} as just @{c}. Over a width of 6 it contributes @{6 * c}.
        verify: near(integrate(u(t) = k*answer/3 + c, 1, 4) + integrate(v(t) = k*B/(4 - 7) + c, 4, 7), A)
        steps:
          - title: Free the integral of f from the constants
            text: |
              The constant term contributes a rectangle of area $@{c}(7 - 1) = @{6 * c}$, and the factor @{k} comes outside.
              $$\int_1^7 f(x)\,dx = \frac{@{A} - @{6 * c}}{@{k}} = @{W}$$
          - title: Turn the backward integral around
            text: |
              Swapping the limits changes the sign.
              $$\int_4^7 f(x)\,dx = @{-B}$$
          - title: Remove that part from the whole
            text: |
              The intervals $[1, 4]$ and $[4, 7]$ make up $[1, 7]$.
              $$\int_1^4 f(x)\,dx = @{W} - @{par(-B)} = @{W + B}$$
        takeaway: Put every integral in left-to-right order before adding or subtracting intervals.
      - id: integral-by-geometry
        title: An integral that geometry can do
        skill: 3
        variants:
          - {r: 4}
          - {r: 6}
          - {r: 8}
        prompt: |
          Evaluate this integral.
          $$\int_{-@{r}}^{@{r}} \left(|x| - \sqrt{@{r^2} - x^2}\right)dx$$
        choice:
          right:
            value: r^2 - pi * r^2 / 2
            text: $@{r^2} - @{r^2 / 2}\pi$
          wrong:
            - value: r^2 - pi * r^2
              text: $@{r^2} - @{r^2}\pi$
              why: That uses the whole circle. The square root gives only its upper half.
            - value: -pi * r^2 / 2
              text: $-@{r^2 / 2}\pi$
              why: That lets the two halves of $|x|$ cancel, as they would for $x$. Both triangles are above the axis.
            - value: pi * r^2 / 2 - r^2
              text: $@{r^2 / 2}\pi - @{r^2}$
              why: That subtracts the smaller area from the larger. An integral keeps the order given, and it can be negative.
        verify: near(answer, integrate(f(t) = abs(t) - sqrt(r^2 - t^2), -r, r), 1e-4)
        steps:
          - title: Picture the absolute value's region
            text: |
              The integral splits into two. Under $|x|$ are two triangles, each with base and height @{r}.
              $$2 \cdot \tfrac12(@{r})(@{r}) = @{r^2}$$
          - title: Picture the square root's region
            text: |
              Squaring $y = \sqrt{@{r^2} - x^2}$ gives $x^2 + y^2 = @{r^2}$ with $y \ge 0$. That is a semicircle of radius @{r}.
              $$\tfrac12\pi(@{r})^2 = @{r^2 / 2}\pi$$
          - title: Subtract in the order given
            text: |
              The integral is $@{r^2} - @{r^2 / 2}\pi$. It is negative, because the semicircle has the larger area.
        takeaway: When an antiderivative is out of reach, see whether the integrand's graph is a familiar shape.
      - id: area-height-slope
        title: An accumulation function and its derivatives
        skill: 4
        prompt: |
          The graph of $f$ is shown, and $g(x) = \int_2^x f(t)\,dt$. Match each quantity to its value.
        figures:
          - alt: Line segments join (0, 1), (2, 4) and (6, -4), crossing the axis at t = 4.
            plot: |
              x 0..6 "t" step=1
              y -4..5 "f(t)" step=1
              axes height=190
              line 0,1 2,4 6,-4
        match:
          - left: $g(0)$
            right: $-5$
            why: The region from 0 to 2 has area 5, and the integral crosses it from right to left.
          - left: $g(5)$
            right: $3$
            why: An area of 4 above the axis is followed by an area of 1 below it.
          - left: $g'(3)$
            right: $2$
            why: This is the height $f(3)$.
          - left: $g''(3)$
            right: $-2$
            why: This is the slope of $f$ at 3.
        verify: 'f(t) = min(1 + 1.5*t, 8 - 2*t); near(integrate(f, 2, 0), -5) and near(integrate(f, 2, 5), 3) and f(3) == 2 and near(slope(f, 3), -2)'
        steps:
          - title: Accumulate to the right of the starting point
            text: |
              From 2 to 5 there is a triangle above the axis and a smaller one below.
              $$g(5) = \tfrac12(2)(4) - \tfrac12(1)(2) = 3$$
          - title: Accumulate to the left of it
            text: |
              From 2 back to 0 we cross a trapezoid above the axis, but in reverse, so it counts as negative.
              $$g(0) = -\tfrac12(1 + 4)(2) = -5$$
          - title: Read the derivatives straight off the graph
            text: |
              Since $g' = f$, the height gives $g'(3) = 2$. The slope of that segment gives
              $$g''(3) = \frac{-4 - 4}{6 - 2} = -2$$
        takeaway: The graph of an integrand gives an accumulation function by area, its derivative by height and its second derivative by slope.
      - id: moving-lower-limit
        title: An integral with a moving lower limit
        skill: 4
        kind: chain
        variants:
          - {a: 2, c: 9}
          - {a: 3, c: 19}
          - {a: 2, c: 33}
        let:
          r: sqrt(a^4 + c)
        prompt: |
          What is $F'(@{a})$ for this function?
          $$F(x) = \int_{x^2}^{@{a^2}} \sqrt{t^2 + @{c}}\,dt$$
        choice:
          show: $@{it}$
          right: {value: -2 * a * r}
          wrong:
            - value: 2 * a * r
              why: That treats $x^2$ as an upper limit. Raising the lower limit removes area.
            - value: -r
              why: That omits the chain rule. The limit $x^2$ moves @{2 * a} times as fast as $x$ here.
            - value: '0'
              why: That is $F(@{a})$, where the two limits are equal. A function can be 0 while its slope is not.
        verify: 'F(u) = integrate(f(t) = sqrt(t^2 + c), u^2, a^2); near(answer, (F(a + 0.001) - F(a - 0.001))/0.002, 1e-4)'
        steps:
          - title: Move the variable to the upper limit
            text: |
              The Fundamental Theorem is stated for an upper limit, and swapping changes the sign.
              $$F(x) = -\int_{@{a^2}}^{x^2} \sqrt{t^2 + @{c}}\,dt$$
          - title: Differentiate it as a composite
            text: |
              Put $x^2$ in place of $t$, and multiply by the derivative of $x^2$.
              $$F'(x) = -\sqrt{x^4 + @{c}} \cdot 2x$$
          - title: Evaluate the derivative
            text: |
              At $x = @{a}$, the fourth power is @{a^4}.
              $$F'(@{a}) = -\sqrt{@{r^2}} \cdot @{2 * a} = @{-2 * a * r}$$
        takeaway: A moving lower limit brings a minus sign, and any moving limit brings its own derivative.
      - id: integrand-from-its-accumulation
        title: An integrand from its accumulation
        skill: 4
        kind: chain
        variants:
          - {k: 4, r: 3}
          - {k: 6, r: 2}
          - {k: 3, r: 5}
        prompt: |
          The function $f$ is continuous for $x > 0$, and $c$ is a positive constant. For all $x > 0$,
          $$\int_c^x f(t)\,dt = @{k}\sqrt{x} - @{k * r}$$
          What is $f(c)$?
        choice:
          show: $@{frac(it)}$
          right: {value: k / (2 * r)}
          wrong:
            - value: '0'
              why: It is the integral that equals 0 at $x = c$. The integrand is its rate of change.
            - value: r^2
              why: That is $c$ itself. It still has to be put into $f$.
            - value: k / r
              why: That loses the factor $1/2$ when differentiating the square root.
        verify: 'G(t) = k*sqrt(t) - k*r; near(answer, slope(G, root(G, 0.1, 100)))'
        steps:
          - title: Choose the x that empties the integral
            text: |
              At $x = c$ the limits are equal, so the left side is 0.
              $$@{k}\sqrt{c} - @{k * r} = 0, \quad c = @{r^2}$$
          - title: Differentiate both sides
            text: |
              By the Fundamental Theorem, the left side's derivative is the integrand.
              $$f(x) = \frac{@{k}}{2\sqrt{x}}$$
          - title: Combine the two results
            text: |
              Put the lower limit into the formula for $f$.
              $$f(@{r^2}) = \frac{@{k}}{2 \cdot @{r}} = @{frac(k, 2 * r)}$$
        takeaway: An equation for an accumulation function gives the integrand when differentiated and the lower limit when set to zero.
      - id: shape-of-remaining-area
        title: The shape of an integral with a fixed upper limit
        skill: 4
        kind: chain
        variants:
          - {way: increasing, bend: down, key: fourth}
          - {way: decreasing, bend: up, key: second}
          - {way: increasing, bend: up, key: third}
        prompt: |
          The graph of $f$ is shown, and
          $$g(x) = \int_x^8 f(t)\,dt$$
          On which interval is the graph of $g$ both @{way} and concave @{bend}?
        figures:
          - alt: Line segments join (0, 0), (1, 3), (6, -2) and (8, 0), crossing the axis at t = 4.
            plot: |
              x 0..8 "t" step=1
              y -3..4 "f(t)" step=1
              line 0,0 1,3 6,-2 8,0
        choice:
          pick: key
          options:
            - id: first
              text: $(0, 1)$
              why: Here $f$ is positive and rising, but $g'$ is $-f$. So $g$ is decreasing and concave down.
            - id: second
              text: $(1, 4)$
              why: A positive $f$ would make $g$ increase if $x$ were the upper limit. It is the lower limit, so $g$ decreases here.
            - id: third
              text: $(4, 6)$
              why: The graph of $f$ falls below the axis here, so $g' = -f$ is positive and rising. That makes $g$ increasing and concave up.
            - id: fourth
              text: $(6, 8)$
              why: A rising $f$ does not make this $g$ concave up. Since $g'' = -f'$, it is concave down here.
        verify: 'T = answer == "first" ? 0.5 : (answer == "second" ? 2 : (answer == "third" ? 5 : 7)); f(t) = t < 1 ? 3*t : (t < 6 ? 4 - t : t - 8); g(u) = integrate(f, u, 8); ((g(T + 0.3) > g(T)) == (way == "increasing")) and ((g(T + 0.3) + g(T - 0.3) > 2*g(T)) == (bend == "up"))'
        steps:
          - title: Notice which limit is the variable
            text: |
              It is the lower one, so swap the limits before differentiating.
              $$g'(x) = -f(x), \quad g''(x) = -f'(x)$$
          - title: Find where g has the right direction
            text: |
              It is @{way} where $f$ is @{way == "increasing" ? "below" : "above"} the axis, which is on $(@{way == "increasing" ? 4 : 0}, @{way == "increasing" ? 8 : 4})$.
          - title: Narrow that down with the concavity
            text: |
              It is concave @{bend} where $f$ is @{bend == "up" ? "falling" : "rising"}. Within that interval, this leaves $(@{key == "second" ? 1 : (key == "third" ? 4 : 6)}, @{key == "second" ? 4 : (key == "third" ? 6 : 8)})$.
        takeaway: Write down an accumulation function's two derivatives before reading anything from the graph.
      - id: accumulation-minus-a-line
        title: The maximum of an accumulation minus a line
        skill: 4
        kind: chain
        variants:
          - {k: 3, A: 3, B: 2, C: 1}
          - {k: 2, A: 2, B: 1, C: 3}
          - {k: 2, A: 4, B: 2, C: 1}
        let:
          M: A - 1.5 * B
          E: M + 1.5 * C
        prompt: |
          The graph of $f$ is made of line segments, and
          $$h(x) = -@{k}x + \int_0^x f(t)\,dt$$
          What is the absolute maximum value of $h$ on $[0, 8]$?
        figures:
          - alt: Line segments join (0, @{k + A}), (2, @{k}), (3, @{k - B}), (5, @{k}) and (8, @{k + C}).
            plot: |
              x 0..8 "t" step=1
              y 0..7 "f(t)" step=1
              line 0,@{k + A} 2,@{k} 3,@{k - B} 5,@{k} 8,@{k + C} blue
              scatter 0,@{k + A} 2,@{k} 3,@{k - B} 5,@{k} 8,@{k + C} blue
        choice:
          show: $@{it}$
          right: {value: 'max(A, E)'}
          wrong:
            - value: min(A, E)
              why: '@{A > E ? "That is the value at the right endpoint. The final climb does not make up for the dip before it." : "That is the relative maximum inside the interval. The final climb takes the function higher at the right endpoint."}'
            - value: E + 8 * k
              why: That is the whole area under $f$, which leaves out the term $-@{k}x$.
            - value: A + 1.5 * C
              why: That adds both gains but skips the loss between $x = 2$ and $x = 5$, where $h$ decreases.
        verify: 'f(t) = k + (t < 2 ? A*(1 - t/2) : (t < 3 ? -B*(t - 2) : (t < 5 ? -B*(5 - t)/2 : C*(t - 5)/3))); near(answer, max(map([1, 2, 3, 4, 5, 6, 7, 8], h(u) = integrate(f, 0, u) - k*u)), 1e-5)'
        steps:
          - title: Differentiate to find the critical points
            text: |
              By the Fundamental Theorem, $h'(x) = f(x) - @{k}$. This is 0 where the graph has height @{k}, at $x = 2$ and $x = 5$.
          - title: Measure the changes in h as areas
            text: |
              The change in $h$ is the integral of $f - @{k}$, which is the signed area between the graph and the line $y = @{k}$.
              $$\begin{aligned} \tfrac12(2)(@{A}) &= @{A} \\ -\tfrac12(3)(@{B}) &= @{-1.5 * B} \\ \tfrac12(3)(@{C}) &= @{1.5 * C} \end{aligned}$$
            figures:
              - alt: Three triangles lie between the graph and the line y = @{k}. The outer two are above the line and the middle one is below.
                plot: |
                  x 0..8 "t" step=1
                  y 0..7 "f(t)" step=1
                  axes height=140
                  polygon 0,@{k} 0,@{k + A} 2,@{k} fill blue
                  polygon 2,@{k} 3,@{k - B} 5,@{k} fill orange
                  polygon 5,@{k} 8,@{k + C} 8,@{k} fill blue
          - title: Compare the candidates
            text: |
              Starting from $h(0) = 0$, the running totals are $h(2) = @{A}$, $h(5) = @{M}$ and $h(8) = @{E}$. The greatest is @{max(A, E)}.
        takeaway: Subtracting a linear term from an accumulation function moves the baseline from which areas are measured.
  - id: finding-antiderivatives
    title: Antiderivatives and Substitution
    cards:
      - title: Run the derivative rules backward
        text: |
          If $F' = f$, then $\int_a^b f(x)\,dx = F(b) - F(a)$. An indefinite integral is $F(x) + C$.

          | Function | Antiderivative |
          |---|---|
          | $x^n,\ n \ne -1$ | $x^{n+1}/(n + 1)$ |
          | $1/x$ | $\ln\lvert x\rvert$ |
          | $\sec^2 x$ | $\tan x$ |
          | $\sec x\tan x$ | $\sec x$ |
          | $1/(x^2 + k^2)$ | $\frac1k\arctan\frac{x}{k}$ |

          There is no quotient rule for integrals. Split a fraction that has one term below, and split the interval where an absolute value's inside changes sign.
      - title: Substitution undoes the chain rule
        text: |
          Look for an inside function whose derivative is also a factor, apart from a constant. Call it $u$, and convert the integrand, the $dx$ and **both limits**.

          For $\int_0^2 xe^{x^2}\,dx$, let $u = x^2$. Then $x\,dx = du/2$, and $u$ runs from 0 to 4.
          $$\frac12\int_0^4 e^u\,du = \frac{e^4 - 1}{2}$$
          With the limits converted, there is no need to return to $x$.
      - title: Reshape a rational function first
        text: |
          If the degree on top is at least the degree below, **divide**. The remainder over a linear denominator then gives a logarithm.
          $$\frac{x + 5}{x + 1} = 1 + \frac{4}{x + 1}$$
          If a constant sits over a quadratic with no real zeros, **complete the square**. Since $x^2 + 2x + 2 = (x + 1)^2 + 1$, its reciprocal has the antiderivative $\arctan(x + 1)$.
    problems:
      - id: look-alike-fractions
        title: Four fractions that look alike
        skill: 6
        variants:
          - {k: 3}
          - {k: 5}
        prompt: |
          Match each function to one of its antiderivatives.
        match:
          - left: $\dfrac{x}{x^2 + @{k^2}}$
            right: $\frac12\ln(x^2 + @{k^2})$
            why: The top is half the derivative of the bottom, which gives a logarithm.
          - left: $\dfrac{1}{x^2 + @{k^2}}$
            right: $\frac{1}{@{k}}\arctan\frac{x}{@{k}}$
            why: With no $x$ on top, this is the arctangent pattern.
          - left: $\dfrac{x}{\sqrt{x^2 + @{k^2}}}$
            right: $\sqrt{x^2 + @{k^2}}$
            why: Substitution gives $\frac12 u^{-1/2}$, which follows the power rule.
          - left: $\dfrac{x^2 + @{k^2}}{x}$
            right: $\frac12 x^2 + @{k^2}\ln|x|$
            why: Dividing each term by $x$ gives $x + @{k^2}/x$.
        steps:
          - title: Look for the inside's derivative on top
            text: |
              With $u = x^2 + @{k^2}$, we have $x\,dx = du/2$. The two fractions with just $x$ on top become
              $$\int \frac{du}{2u} = \tfrac12\ln u + C$$
              $$\int \frac{du}{2\sqrt{u}} = \sqrt{u} + C$$
          - title: Handle the fraction that lacks that factor
            text: |
              With 1 on top, nothing can supply $du$. A constant over $x^2 + @{k}^2$ comes from an arctangent of $x/@{k}$.
          - title: Split the fraction with one term below
            text: |
              It equals $x + @{k^2}/x$, whose terms give a power and a logarithm.
        takeaway: A small change in a numerator can change the method, so check what it offers before you choose one.
      - id: absolute-value-integral
        title: Integrating an absolute value
        skill: 5
        variants:
          - {k: 2, b: 3}
          - {k: 1, b: 3}
          - {k: 3, b: 4}
        let:
          F: b^3 - 3 * k^2 * b
        prompt: |
          Find the value of
          $$\int_0^{@{b}} \left|3x^2 - @{3 * k^2}\right|dx$$
        number:
          answer: F + 4 * k^3
          slips:
            - value: abs(F)
              why: That integrates without splitting at @{k}, which lets the negative part cancel against the positive part.
            - value: b^3 + 3 * k^2 * b
              why: That replaces the integrand with $3x^2 + @{3 * k^2}$. An absolute value acts on the whole expression, not on each term.
        verify: near(answer, integrate(f(t) = abs(3*t^2 - 3*k^2), 0, b), 1e-5)
        steps:
          - title: Find where the inside changes sign
            text: |
              The expression $3x^2 - @{3 * k^2}$ is negative from 0 to @{k}, and positive from @{k} to @{b}.
          - title: Integrate the inside over each part
            text: |
              An antiderivative is $F(x) = x^3 - @{3 * k^2}x$.
              $$\begin{aligned} F(@{k}) - F(0) &= @{-2 * k^3} \\ F(@{b}) - F(@{k}) &= @{F + 2 * k^3} \end{aligned}$$
          - title: Flip the negative part and add
            text: |
              The absolute value reflects the part below the axis upward.
              $$@{2 * k^3} + @{F + 2 * k^3} = @{F + 4 * k^3}$$
        takeaway: To integrate an absolute value, split the interval where the inside changes sign.
      - id: split-a-trig-fraction
        title: A trigonometric fraction
        skill: 5
        variants:
          - {a: 2, b: 3}
          - {a: 4, b: 5}
          - {a: 5, b: 2}
        prompt: |
          What is the value of this integral?
          $$\int_0^{\pi/3} \frac{@{a} + @{b}\sin x}{\cos^2 x}\,dx$$
        choice:
          right:
            value: a * sqrt(3) + b
            text: $@{a}\sqrt{3} + @{b}$
          wrong:
            - value: a * sqrt(3) + 2 * b
              text: $@{a}\sqrt{3} + @{2 * b}$
              why: That assumes that the lower limit of 0 contributes nothing. In fact $\sec 0 = 1$.
            - value: a * sqrt(3) - b
              text: $@{a}\sqrt{3} - @{b}$
              why: That integrates $\sec x\tan x$ to $-\sec x$. The secant's derivative has no minus sign.
            - value: a / sqrt(3) + b
              text: $@{surd(3, a / 3)} + @{b}$
              why: That uses the tangent of $\pi/6$. At $\pi/3$ the tangent is $\sqrt{3}$.
        verify: near(answer, integrate(f(t) = (a + b*sin(t))/cos(t)^2, 0, pi/3))
        steps:
          - title: Split the fraction into familiar derivatives
            text: |
              The denominator is a single term. In the sine's part, one cosine makes a tangent and the other makes a secant.
              $$@{a}\sec^2 x + @{b}\sec x\tan x$$
          - title: Write an antiderivative
            text: |
              These are the derivatives of the tangent and the secant.
              $$F(x) = @{a}\tan x + @{b}\sec x$$
          - title: Evaluate at both limits
            text: |
              At $\pi/3$ the tangent is $\sqrt{3}$ and the secant is 2. At 0 they are 0 and 1.
              $$(@{a}\sqrt{3} + @{2 * b}) - @{b} = @{a}\sqrt{3} + @{b}$$
        takeaway: Rewrite an integrand until each term is a derivative that you know, and never skip a lower limit of zero.
      - id: substitute-a-logarithm
        title: An integral with a logarithm below
        skill: 6
        variants:
          - {k: 3}
          - {k: 4}
          - {k: 5}
        prompt: |
          Evaluate
          $$\int_e^{e^@{k}} \frac{dx}{x(\ln x)^2}$$
        choice:
          show: $@{frac(it)}$
          right: {value: 1 - 1 / k}
          wrong:
            - value: exp(-1) - exp(-k)
              text: $e^{-1} - e^{-@{k}}$
              why: That puts the limits for $x$ into an antiderivative written in $u$. The new limits are 1 and @{k}.
            - value: 2 * log(k)
              text: $\ln @{k^2}$
              why: That integrates $1/u^2$ to $\ln(u^2)$. Only $1/u$ gives a logarithm.
            - value: (1 - 1 / k^3) / 3
              why: That lowers the exponent from $-2$ to $-3$. Integrating raises it to $-1$.
        verify: near(answer, integrate(f(t) = 1/(t*log(t)^2), e, exp(k)))
        steps:
          - title: Find a function that appears with its derivative
            text: |
              The $x$ in the denominator supplies $1/x$, the derivative of $\ln x$. So let $u = \ln x$, with $du = dx/x$.
          - title: Convert the limits as well
            text: |
              When $x = e$, $u = 1$. When $x = e^@{k}$, $u = @{k}$. The integral becomes
              $$\int_1^{@{k}} u^{-2}\,du$$
          - title: Use the power rule
            text: |
              An antiderivative of $u^{-2}$ is $-1/u$.
              $$-\frac{1}{@{k}} - (-1) = @{frac(k - 1, k)}$$
        takeaway: A logarithm together with a division by x calls for substituting the logarithm.
      - id: divide-first
        title: A quadratic over a linear function
        skill: 6
        kind: chain
        variants:
          - {p: 5, q: 10, a: 2}
          - {p: 7, q: 7, a: 3}
          - {p: 2, q: -3, a: 4}
        let:
          s: p - a
          R: q - a * s
        prompt: |
          Which is an antiderivative of this function?
          $$f(x) = \frac{@{poly([1, p, q])}}{x + @{a}}$$
        choice:
          show: $\frac12 x^2 @{term(it[1], "x")} @{signed(it[2])}\ln|x + @{a}|$
          right: {value: '[s, R]'}
          wrong:
            - value: '[s, q + a * s]'
              why: That adds $@{a * s}$ to the constant term in the long division. It must be subtracted.
            - value: '[p + a, q + a * (p + a)]'
              why: That quotient and remainder come from dividing by $x - @{a}$ in place of $x + @{a}$.
            - value: '[p, q]'
              why: That divides the $x$ terms by $x$ alone. Every term must be divided by the whole denominator.
        verify: sameFn(d(x) = slope(F(t) = t^2/2 + answer[1]*t + answer[2]*log(t + a), x), f(x) = (x^2 + p*x + q)/(x + a), 2, 5)
        steps:
          - title: Compare the degrees and divide
            text: |
              The top has the higher degree. Taking away $x(x + @{a})$ leaves $@{poly([s, q])}$. Taking away $@{s}(x + @{a})$ from that leaves the remainder $@{R}$.
          - title: Rewrite the function
            text: |
              It equals the quotient plus the remainder over the divisor.
              $$f(x) = x @{signed(s)} + \frac{@{R}}{x + @{a}}$$
          - title: Integrate each term
            text: |
              With $u = x + @{a}$, the fraction is a multiple of $1/u$ and gives a logarithm.
              $$\tfrac12 x^2 @{term(s, "x")} @{signed(R)}\ln|x + @{a}|$$
        takeaway: When the numerator's degree is not lower than the denominator's, divide before you integrate.
      - id: derivative-with-a-linear-inside
        title: Integrating a tabulated function's derivative
        skill: 6
        kind: chain
        variants:
          - {F: [2, 4, 9, 16]}
          - {F: [10, 7, 1, -3]}
          - {F: [-5, 3, 2, 11]}
        prompt: |
          The function $f$ has a continuous derivative.

          | $x$ | $f(x)$ |
          |---|---|
          | 0 | $@{F[1]}$ |
          | 1 | $@{F[2]}$ |
          | 2 | $@{F[3]}$ |
          | 5 | $@{F[4]}$ |

          What is $\int_0^2 f'(5 - 2x)\,dx$?
        choice:
          show: $@{it}$
          right: {value: '(F[4] - F[2]) / 2'}
          wrong:
            - value: F[2] - F[4]
              why: That takes $f(5 - 2x)$ as the antiderivative. Its derivative has an extra factor of $-2$, which must be divided out.
            - value: (F[2] - F[4]) / 2
              why: That divides by 2 in place of $-2$. The inside decreases as $x$ increases.
            - value: -(F[3] - F[1]) / 2
              why: That keeps the limits 0 and 2 after substituting. The new variable runs from 5 to 1.
        verify: 'f(u) = F[2] + (F[4] - F[2])*((u - 1)/4)^2; near(answer, integrate(g(t) = slope(f, 5 - 2*t), 0, 2), 1e-5)'
        steps:
          - title: Substitute for the inside
            text: |
              Let $u = 5 - 2x$, so $dx = -du/2$. As $x$ goes from 0 to 2, $u$ goes from 5 down to 1.
              $$-\frac12\int_5^1 f'(u)\,du$$
          - title: Use the minus sign to reorder the limits
            text: |
              Swapping the limits changes the sign once more.
              $$\frac12\int_1^5 f'(u)\,du$$
          - title: Integrate the derivative
            text: |
              The integral of $f'$ is the change in $f$, which the table gives.
              $$\frac{f(5) - f(1)}{2} = \frac{@{F[4]} - @{F[2]}}{2} = @{(F[4] - F[2]) / 2}$$
        takeaway: Substitution works without a formula, and the converted limits tell you which table values to use.
      - id: complete-the-square
        title: A constant over a quadratic
        skill: 6
        kind: chain
        variants:
          - {h: 3, k: 2}
          - {h: 1, k: 3}
          - {h: -2, k: 4}
        prompt: |
          Find the exact value of this integral.
          $$\int_{@{h}}^{@{h + k}} \frac{dx}{@{poly([1, -2 * h, h^2 + k^2])}}$$
        choice:
          show: $@{pifrac(it / pi)}$
          right: {value: pi / (4 * k)}
          wrong:
            - value: pi / 4
              why: That leaves out the factor $1/@{k}$ in front of the arctangent.
            - value: pi / (4 * k^2)
              why: That factors @{k^2} out of the denominator but forgets that $dx = @{k}\,du$.
            - value: log(2)
              text: $\ln 2$
              why: That takes the logarithm of the denominator, which works only when the denominator's derivative is on top.
        verify: near(answer, integrate(f(t) = 1/(t^2 - 2*h*t + h^2 + k^2), h, h + k))
        steps:
          - title: Rewrite the denominator as a sum of squares
            text: |
              It does not factor, and its derivative is not on top. Half the coefficient of $x$ is $@{-h}$, so completing the square gives
              $$@{factor(h)}^2 + @{k^2}$$
          - title: Scale it to the arctangent pattern
            text: |
              Let $x @{signed(-h)} = @{k}u$, so $dx = @{k}\,du$ and $u$ runs from 0 to 1.
              $$\int_0^1 \frac{@{k}\,du}{@{k^2}u^2 + @{k^2}} = \frac{1}{@{k}}\int_0^1 \frac{du}{u^2 + 1}$$
          - title: Evaluate the arctangent at the limits
            text: |
              The angles whose tangents are 1 and 0 are $\pi/4$ and 0.
              $$\frac{1}{@{k}}\left(\frac{\pi}{4} - 0\right) = @{pifrac(1, 4 * k)}$$
        takeaway: A constant over a quadratic with no real zeros becomes an arctangent once you complete the square.
