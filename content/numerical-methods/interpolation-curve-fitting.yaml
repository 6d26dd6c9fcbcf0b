skills:
  - Evaluate the Lagrange polynomial through three points
  - Build and use a table of divided differences
  - Place nodes to keep the interpolation error small
  - Find spline coefficients from the conditions at a knot
  - Fit a straight line by least squares
  - Fit a power or exponential law by taking logarithms
lessons:
  - id: through-the-points
    title: A Polynomial Through the Points
    cards:
      - title: Lagrange weights each value
        text: |
          Exactly one polynomial of degree at most 2 passes through three points with different $x$ values, called **nodes**. It is
          $$p = y_0L_0 + y_1L_1 + y_2L_2$$
          Each weight is 1 at its own node and 0 at the others:
          $$L_0 = \frac{(x - x_1)(x - x_2)}{(x_0 - x_1)(x_0 - x_2)}$$
          The weights always add to 1, but some can be negative. With nodes 0, 1 and 2, the weights at $x = 0.5$ are 0.375, 0.75 and −0.125.
        figures:
          - alt: The weight for node 0 is a parabola that equals 1 at x = 0 and zero at 1 and 2, dipping below zero between them.
            plot: |
              x 0..2.5 "x" step=1
              y -0.5..1.5 "L_0" step=0.5
              axes height=130
              fn (x - 1)*(x - 2)/2
              point 0,1
              point 1,0
              point 2,0
      - title: Newton adds one term at a time
        text: |
          A first **divided difference** is the slope between two points. Each higher one is the difference of two neighbors of the order below, divided by the span of **all** the nodes involved. The first entry of each order is a coefficient:
          $$\begin{aligned} p = c_0 &+ c_1(x - x_0) \\ &+ c_2(x - x_0)(x - x_1) \end{aligned}$$
          For $(0, 1)$, $(1, 3)$ and $(3, 13)$, the slopes are 2 and 5, so $c_2 = (5 - 2)/3 = 1$.

          A new point just adds a term. For data from a quadratic, all second divided differences are equal.
    problems:
      - id: lagrange-value
        title: A value between three points
        skill: 1
        variants:
          - {A: 1, B: 5, C: 4}
          - {A: 6, B: 2, C: 5}
          - {A: 2, B: 6, C: 1}
        let:
          P: -A / 3 + B + C / 3
        prompt: |
          A polynomial of degree at most 2 passes through the three marked points, which lie on the grid. What is its value at $x = 2$?
        figures:
          - alt: The points are (0, @{A}), (1, @{B}) and (3, @{C}).
            plot: |
              x 0..4 "x" step=1
              y 0..7 "y" step=1
              point 0,@{A}
              point 1,@{B}
              point 3,@{C}
        number:
          answer: P
          decimals: 2
          slips:
            - value: (B + C) / 2
              why: That joins the two nearest points with a straight line, and ignores the bend that the third implies.
            - value: A / 3 + B + C / 3
              why: That makes the first weight positive. Its numerator has one negative factor.
        verify: near(answer, [1, 2, 4] * (inv([[1, 0, 0], [1, 1, 1], [1, 3, 9]]) * [A, B, C]))
        steps:
          - title: Find each node's weight at the wanted point
            text: |
              The nodes are 0, 1 and 3. Each weight has a factor for both of the other nodes.
              $$L_0 = \frac{(2 - 1)(2 - 3)}{(0 - 1)(0 - 3)} = -\frac13$$
              $$L_1 = \frac{(2 - 0)(2 - 3)}{(1 - 0)(1 - 3)} = 1$$
              $$L_2 = \frac{(2 - 0)(2 - 1)}{(3 - 0)(3 - 1)} = \frac13$$
          - title: Check the weights
            text: |
              They add to 1, as they must if constant data are to give that same constant.
          - title: Weight the three heights
            text: |
              The graph gives @{A}, @{B} and @{C}.
              $$-\frac{@{A}}{3} + @{B} + \frac{@{C}}{3} \approx @{fix(P, 2)}$$
        takeaway: Lagrange weights depend only on the nodes and the evaluation point, and always add to 1.
      - id: newton-coefficients
        title: Coefficients from a difference table
        skill: 2
        prompt: |
          The cubic through these points is written in Newton's form, with the nodes in the order shown. Match each term to its coefficient.

          | $x$ | $y$ |
          |---|---|
          | 0 | 3 |
          | 1 | 7 |
          | 3 | 27 |
          | 4 | 55 |
        match:
          - left: The constant term
            right: '3'
            why: Every other term vanishes at the first node, so this is the first value.
          - left: $x$
            right: '4'
            why: It is the slope between the first two points.
          - left: $x(x - 1)$
            right: '2'
            why: The slopes 4 and 10 differ by 6, over a span of 3.
          - left: $x(x - 1)(x - 3)$
            right: '1'
            why: The second divided differences 2 and 6 differ by 4, over a span of 4.
        verify: 'p(s) = 3 + 4 * s + 2 * s * (s - 1) + s * (s - 1) * (s - 3); p(0) == 3 and p(1) == 7 and p(3) == 27 and p(4) == 55'
        steps:
          - title: Find the slopes between neighbors
            text: |
              The rises are 4, 20 and 28, over runs of 1, 2 and 1. The slopes are 4, 10 and 28.
          - title: Difference the slopes
            text: |
              Each result involves three nodes, so divide by the distance between the outer two.
              $$\frac{10 - 4}{3 - 0} = 2, \quad \frac{28 - 10}{4 - 1} = 6$$
          - title: Difference once more and read the leading entries
            text: |
              The last entry spans all four nodes.
              $$\frac{6 - 2}{4 - 0} = 1$$
              The first entries of the four orders are 3, 4, 2 and 1.
        takeaway: Each divided difference is divided by the span of all the nodes that it involves.
      - id: add-a-point
        title: Updating a fit with one more point
        skill: 2
        kind: chain
        variants:
          - {a: 2, b: 3, c: 2, Y: 62}
          - {a: 5, b: 2, c: 3, Y: 37}
          - {a: 1, b: 4, c: 2, Y: 89}
        let:
          P4: a + 4 * b + 12 * c
          P3: a + 3 * b + 6 * c
          k: (Y - P4) / 24
        prompt: |
          Data at $x = 0$, 1 and 2 are interpolated by
          $$p(x) = @{a} + @{b}x + @{c}x(x - 1)$$
          A fourth point, $(4, @{Y})$, is added. What is the value at $x = 3$ of the cubic through all four points?
        number:
          answer: P3 + 6 * k
          slips:
            - value: P3
              why: That is the old quadratic's value. The new term vanishes only at the three old nodes.
            - value: P3 + Y - P4
              why: That applies the whole miss at 4 to the point 3. The correction is a cubic that is smaller there.
        verify: near(answer, [1, 3, 9, 27] * (inv([[1, 0, 0, 0], [1, 1, 1, 1], [1, 2, 4, 8], [1, 4, 16, 64]]) * [a, a + b, a + 2 * b + 2 * c, Y]))
        steps:
          - title: Add a term that leaves the old points alone
            text: |
              It must vanish at 0, 1 and 2, so the cubic is
              $$p(x) + c_3\,x(x - 1)(x - 2)$$
          - title: Make it pass through the new point
            text: |
              At 4, the quadratic gives @{P4} and the new product is 24.
              $$c_3 = \frac{@{Y} - @{P4}}{24} = @{k}$$
          - title: Evaluate both parts
            text: |
              At 3, the quadratic gives @{P3} and the product is 6.
              $$@{P3} + 6(@{k}) = @{P3 + 6 * k}$$
        takeaway: In Newton's form, a new point adds one term and changes none of the earlier coefficients.
      - id: missing-table-entry
        title: Recovering a lost reading
        skill: 2
        kind: chain
        variants:
          - {A: 2, B: 8, D: 2}
          - {A: 5, B: 9, D: 1.4}
          - {A: 3, B: 15, D: -0.6}
        let:
          s: (B - A) / 2
          t: s + 5 * D
        prompt: |
          A damaged table still shows $f(1) = @{A}$, $f(3) = @{B}$ and the second divided difference $f[1, 3, 6] = @{D}$. What was $f(6)$?
        choice:
          show: '$@{it}$'
          right: {value: B + 3 * t}
          wrong:
            - value: B + 3 * (s + 3 * D)
              why: That uses a span of 3 for the second difference. It runs from node 1 to node 6.
            - value: B + 3 * s
              why: That continues the first slope, as if the second difference were zero.
            - value: B + 5 * t
              why: That applies the second slope over a distance of 5. It holds only from 3 to 6.
        verify: near((inv([[1, 1, 1], [1, 3, 9], [1, 6, 36]]) * [A, B, answer])[3], D)
        steps:
          - title: Find the slope that the table still allows
            text: |
              The two known values give
              $$f[1, 3] = \frac{@{B} - @{A}}{3 - 1} = @{s}$$
          - title: Undo the second difference
            text: |
              It is the change in slope divided by the full span, $6 - 1$. Multiply back to get the next slope.
              $$f[3, 6] = @{s} + 5(@{D}) = @{t}$$
          - title: Undo the first difference
            text: |
              That slope carries the value from 3 to 6.
              $$@{B} + 3(@{t}) = @{B + 3 * t}$$
        takeaway: A divided-difference table can be run backward by multiplying each entry by its own span.
      - id: extrapolated-noise
        title: Noise in a forecast
        skill: 1
        kind: chain
        variants:
          - {T: 4, d: 0.1}
          - {T: 5, d: 0.2}
          - {T: 3, d: 0.5}
        let:
          a: (T - 1) * (T - 2) / 2
          b: T * (T - 2)
          c: T * (T - 1) / 2
        prompt: |
          Temperatures are read at $t = 0$, 1 and 2 minutes, and each may be off by up to @{d} °C either way. The quadratic through them is used to forecast $t = @{T}$. By how much, at most, can the reading errors shift the forecast?
        number:
          answer: (a + b + c) * d
          decimals: 1
          unit: °C
          slips:
            - value: d
              why: That adds the weights with their signs, which covers only three errors that are all alike.
            - value: 3 * d
              why: That gives each reading a weight of 1. Outside the nodes, the weights grow well beyond that.
        verify: 'w = [1, T, T^2] * inv([[1, 0, 0], [1, 1, 1], [1, 2, 4]]); near(answer, d * max(abs([[1, 1, 1], [1, 1, -1], [1, -1, 1], [-1, 1, 1]] * w)))'
        steps:
          - title: Find how strongly each reading counts
            text: |
              The forecast is a weighted sum of the readings, with the Lagrange weights at @{T}.
              $$L_0 = \frac{(@{T - 1})(@{T - 2})}{2} = @{a}$$
              $$L_1 = \frac{(@{T})(@{T - 2})}{-1} = @{-b}$$
              $$L_2 = \frac{(@{T})(@{T - 1})}{2} = @{c}$$
          - title: Choose the worst signs for the errors
            text: |
              If the outer readings are high and the middle one is low, all three push the forecast up.
          - title: Add the three effects
            text: |
              Each is the size of a weight times the largest error.
              $$(@{a} + @{b} + @{c})(@{d}) = @{(a + b + c) * d}$$
        takeaway: Interpolation magnifies data errors by the sum of the sizes of its weights, which soars outside the nodes.
  - id: nodes-and-splines
    title: Better Nodes and Splines
    cards:
      - title: More points can make things worse
        text: |
          With $n$ nodes, and $M$ bounding the size of the derivative of order $n$, the interpolation error is at most
          $$\frac{M}{n!}\,|(x - x_1)\cdots(x - x_n)|$$
          For equally spaced nodes, that product is far larger near the ends than in the middle. At high degree the polynomial can swing wildly there, even with exact data from a smooth function. This is **Runge oscillation**.
      - title: Chebyshev nodes crowd the ends
        text: |
          The $n$ **Chebyshev nodes** on $[-1, 1]$ are, for $k$ from 1 to $n$,
          $$t_k = \cos\frac{(2k - 1)\pi}{2n}$$
          For another interval, multiply by its half-width $r$ and add its midpoint. Two nodes on $[0, 2]$ fall at about 0.29 and 1.71.

          No other choice makes the node product's largest size smaller. That size is
          $$2\left(\frac{r}{2}\right)^n$$
      - title: A spline joins low-degree pieces
        text: |
          A **spline** uses a separate polynomial between each pair of **knots**. Where pieces meet, a quadratic spline matches value and slope. A cubic spline matches the second derivative too, and a **natural** one also makes it zero at both ends.

          Suppose that $x^2$ ends at the knot 1, with value 1 and slope 2. The next quadratic piece must be
          $$1 + 2(x - 1) + c(x - 1)^2$$
          The next data point then fixes $c$.
    problems:
      - id: cure-the-wiggles
        title: Swings near the ends of a fit
        skill: 3
        prompt: |
          The polynomial $p$ matches exact values of the smooth dashed function at 7 equally spaced nodes. You may sample $f(x) = 1/(1 + 25x^2)$ anywhere. Which plan drives the largest error on $[-1, 1]$ toward zero?
        figures:
          - alt: A dashed bell-shaped curve, and a polynomial that meets it at seven nodes but rises far above it near both ends.
            plot: |
              x -1..1 "x" step=0.5
              y -0.25..1.25 "y" ticks=0,0.5,1
              fn 1/(1 + 25*x^2) gray dashed
              fn (1 + 25*x^2*(1 - 9*x^2)*(4 - 9*x^2)*(1 - x^2)*15625/(34*109*26))/(1 + 25*x^2) "p"
              scatter -1,1/26 -2/3,9/109 -1/3,9/34 0,1 1/3,9/34 2/3,9/109 1,1/26 white
        choice:
          right: Use ever more Chebyshev nodes
          wrong:
            - text: Use ever more equally spaced nodes
              why: For this function, the swings near the ends then grow without limit.
            - text: Add ever more nodes around the peak
              why: That leaves the ends even less constrained, and they are where the error is largest.
            - text: Keep the nodes and use ever more digits
              why: The swings belong to the exact polynomial. They are not rounding errors.
        steps:
          - title: Locate the largest errors
            text: |
              The polynomial is fair in the middle, and worst between the last two nodes at each end.
          - title: Find the part of the error that you control
            text: |
              The error contains the product of the distances to all the nodes. Near an end, most equally spaced nodes are far away, so the product is large.
          - title: Even that product out
            text: |
              Chebyshev nodes are denser toward the ends, and give the product equal peaks across the interval. With them, the error for this function falls toward zero.
        takeaway: For a high-degree polynomial, put more nodes near the ends of the interval.
      - id: lowest-chebyshev-node
        title: The lowest calibration point
        skill: 3
        variants:
          - {a: 20, b: 100, n: 4}
          - {a: 10, b: 70, n: 3}
          - {a: 50, b: 250, n: 5}
        let:
          t: cos(pi / (2 * n))
          m: (a + b) / 2
          r: (b - a) / 2
        prompt: |
          A sensor will be calibrated from @{a} °C to @{b} °C at @{n} Chebyshev nodes, the zeros of the Chebyshev polynomial $T_@{n}$ mapped to that range. What is the lowest calibration temperature?
        number:
          answer: m - r * t
          decimals: 1
          unit: °C
          slips:
            - value: a
              why: That is the end of the range. The zeros lie strictly inside it.
            - value: a + r / n
              why: That is the center of the first of @{n} equal parts. It is the angles that are equally spaced.
            - value: m - 2 * r * t
              why: That scales by the whole width. The standard interval is already 2 wide.
        verify: near(answer, root(f(s) = cos(n * acos((2 * s - a - b) / (b - a))), a + 0.001, b - 0.001), 1e-5)
        steps:
          - title: Find the lowest node on the standard interval
            text: |
              The cosine is most negative at the largest angle, which has $k = @{n}$.
              $$\cos\left(\frac{@{2 * n - 1}\pi}{@{2 * n}}\right) \approx @{fix(-t, 4)}$$
          - title: Describe the range by its center and half-width
            text: |
              The point 0 must map to @{m} °C, and each unit must stretch to @{r} degrees.
          - title: Map the node
            text: |
              It lands a little inside the lower end.
              $$@{m} - @{r} \times @{fix(t, 4)} \approx @{fix(m - r * t, 1)}$$
        takeaway: Chebyshev nodes are cosines of equally spaced angles, scaled by the half-width and moved to the midpoint.
      - id: quadratic-spline-piece
        title: Continuing a quadratic spline
        skill: 4
        kind: chain
        variants:
          - {a: 0.5, Y: 3}
          - {a: 1, Y: 5}
          - {a: 0.75, Y: 2}
        let:
          V: 1 + 4 * a
          S: 4 * a
          c: (Y - V - 2 * S) / 4
        prompt: |
          A quadratic spline equals $1 + @{coef(a, "x^2")}$ on $[0, 2]$. Its second piece joins on with a continuous slope, and ends at $(4, @{Y})$. What is the spline's value at $x = 3$?
        figures:
          - alt: The first piece curves up from (0, 1) to the knot at (2, @{V}). The last point, (4, @{Y}), is not yet joined.
            plot: |
              x 0..5 "x" step=1
              y 0..7 "y" step=1
              fn 1 + @{a}*x^2 on=0..2
              point 0,1
              point 2,@{V}
              point 4,@{Y}
        number:
          answer: V + S + c
          decimals: 2
          slips:
            - value: (V + Y) / 2
              why: That joins the points with a straight line, which makes a corner at the knot.
            - value: V + S
              why: That follows the tangent from the knot, and would miss the last point.
            - value: 1 + 9 * a
              why: That extends the first piece, which applies only up to the knot.
        verify: 'k = inv([[1, 2, 4], [1, 3, 9], [1, 4, 16]]) * [1 + 4 * a, answer, Y]; near(k[2] + 4 * k[3], slope(f(s) = 1 + a * s^2, 2), 1e-5)'
        steps:
          - title: Find what the first piece hands over
            text: |
              At the knot its value is @{V} and its slope is @{S}. With $u = x - 2$, the second piece must be
              $$@{V} + @{S}u + cu^2$$
          - title: Bend it to reach the last point
            text: |
              There $u = 2$, so $@{V + 2 * S} + 4c = @{Y}$.
              $$c = \frac{@{Y} - @{V + 2 * S}}{4} = @{c}$$
          - title: Evaluate the second piece
            text: |
              At $x = 3$, $u$ is 1. The inherited slope lifts the curve above both ends.
              $$@{V} + @{S} @{signed(c)} = @{V + S + c}$$
        takeaway: Write a spline piece in powers of the distance from its knot, and continuity gives the first coefficients directly.
      - id: natural-spline-end
        title: The far end of a natural spline
        skill: 4
        kind: chain
        variants:
          - {p: 2, q: 1, h: 2}
          - {p: 9, q: -1, h: 3}
          - {p: -5, q: 2, h: 2}
        let:
          a: p + q
          b: p + 3 * q
          c: 3 * q
          d: -q / h
          Y: a + b * h + c * h^2 + d * h^3
        prompt: |
          A **natural** cubic spline $S$ has knots at 0, 1 and @{1 + h}. On $[0, 1]$ it equals $@{poly([q, 0, p, 0])}$. What is $S(@{1 + h})$?
        number:
          answer: Y
          slips:
            - value: q * (1 + h)^3 + p * (1 + h)
              why: That extends the first cubic. The third derivative may jump at the knot, and here it must.
            - value: a + b * h + c * h^2
              why: That makes the second piece's cubic coefficient zero. A natural end makes the second derivative zero.
            - value: a + b * h + 2 * (c * h^2 + d * h^3)
              why: That uses the second derivative itself as the coefficient of the square. It must be halved.
        verify: 'f(s) = q * s^3 + p * s; near(2 * (1 + h) * slope(f, 1, 2), 6 * ((answer - f(1)) / h - f(1)), 1e-4)'
        steps:
          - title: Carry three quantities across the knot
            text: |
              At 1, the first piece has value $@{a}$, slope $@{b}$ and second derivative $@{2 * c}$. Half of the last is the square's coefficient. With $u = x - 1$, the second piece is
              $$@{lincomb([a, b, c], ["", "u", "u^2"])} + du^3$$
          - title: Apply the natural condition at the far end
            text: |
              The second derivative, $@{2 * c} + 6du$, must vanish at $u = @{h}$.
              $$d = \frac{@{-2 * c}}{@{6 * h}} = @{frac(-q, h)}$$
          - title: Evaluate the piece at that end
            text: |
              Put $u = @{h}$ into its four terms.
              $$@{a} @{signed(b * h)} @{signed(c * h^2)} @{signed(d * h^3)} = @{Y}$$
        takeaway: Continuity fixes three coefficients of a cubic piece, and one more condition fixes the last.
      - id: nodes-for-tolerance
        title: Enough nodes for a guarantee
        skill: 3
        kind: chain
        variants:
          - {w: 2, k: 3, n: 7}
          - {w: 3, k: 4, n: 10}
          - {w: 2, k: 5, n: 9}
        let:
          B: 2 * (w / 2)^n / factorial(n)
          A: 2 * (w / 2)^(n - 1) / factorial(n - 1)
        prompt: |
          The function $\sin(@{coef(w, "x")})$ is interpolated at $n$ Chebyshev nodes on $[0, 2]$. Its derivative of order $n$ is at most $@{w}^n$ in size. What is the smallest $n$ for which the standard error bound is below $10^{-@{k}}$?
        number:
          answer: n
          slips:
            - value: n - 1
              why: That is the polynomial's degree. It takes one more node than that.
        verify: 'bound(m) = w^m / factorial(m) * prod(1 - map((2 * (1:m) - 1) * pi / (2 * m), "cos(x)")); bound(answer) < 10^(-k) and bound(answer - 1) > 10^(-k)'
        steps:
          - title: Bound the product of distances to the nodes
            text: |
              The half-width is 1, so with Chebyshev nodes the product never exceeds $2/2^n$ in size.
          - title: Combine it with the derivative's bound
            text: |
              Multiply by $M$ and divide by $n!$. The factorial soon outgrows the powers.
              $$E \le \frac{2 \times @{w}^n}{2^n\,n!}$$
          - title: Try successive counts
            text: |
              With @{n - 1} nodes the bound is $@{sci(A, 2)}$, which is too large. With @{n} it is $@{sci(B, 2)}$, which passes.
        takeaway: With Chebyshev nodes and modest derivatives, the factorial makes each extra node worth more than the last.
  - id: least-squares
    title: Fitting Noisy Data
    cards:
      - title: The line with the least squared error
        text: |
          A **residual** is a measured $y$ minus the model's value. **Least squares** minimizes the sum of their squares, by setting its derivative for each parameter to zero. For a line $y = a + bx$,
          $$b = \frac{\sum (x - \bar x)\,y}{\sum (x - \bar x)^2}$$
          $$a = \bar y - b\bar x$$
          The bars are means, so the line passes through the mean point. For $(0, 1)$, $(1, 4)$ and $(2, 4)$, the slope is 1.5 and so is the intercept.
        figures:
          - alt: A line passes among three points, with short vertical segments marking the residuals.
            plot: |
              x -0.5..2.5 "x" step=1
              y 0..6 "y" step=2
              axes height=130
              fn 1.5 + 1.5*x
              line 0,1 0,1.5 orange
              line 1,4 1,3 orange
              line 2,4 2,4.5 orange
              scatter 0,1 1,4 2,4 white
      - title: Logarithms straighten two common laws
        text: |
          An exponential $y = Ce^{kx}$ is a straight line when $\ln y$ is plotted against $x$:
          $$\ln y = \ln C + kx$$
          A power law $y = Cx^p$ is straight against $\ln x$:
          $$\ln y = \ln C + p\ln x$$
          Fit the line, and then undo the logarithm of its intercept. An intercept of 2 means $C = e^2 \approx 7.39$. This fit balances relative errors in $y$ rather than absolute ones.
    problems:
      - id: fitted-line
        title: A line through four measurements
        skill: 5
        variants:
          - {Y: [2, 5, 5, 8]}
          - {Y: [9, 8, 4, 3]}
          - {Y: [1, 2, 6, 7]}
        let:
          S: '[-1.5, -0.5, 0.5, 1.5] * Y'
          b: S / 5
          m: mean(Y)
          a: m - 1.5 * b
        prompt: |
          What is the least-squares line for these measurements?

          | $x$ | $y$ |
          |---|---|
          | 0 | @{Y[1]} |
          | 1 | @{Y[2]} |
          | 2 | @{Y[3]} |
          | 3 | @{Y[4]} |
        choice:
          show: '$y = @{poly(it)}$'
          right: {value: '[b, a]'}
          wrong:
            - value: '[(Y[4] - Y[1]) / 3, Y[1]]'
              why: That joins the first and last points, and ignores the two between them.
            - value: '[b, m]'
              why: That uses the mean of $y$ as the intercept. The line has that height at the mean of $x$.
            - value: '[b, Y[1]]'
              why: That forces the line through the first point. It passes through the mean point instead.
        verify: 'r = Y - answer[1] * [0, 1, 2, 3] - answer[2]; abs(sum(r)) < 1e-9 and abs(r * [0, 1, 2, 3]) < 1e-9'
        steps:
          - title: Center the inputs
            text: |
              The mean of $x$ is 1.5, so the offsets are −1.5, −0.5, 0.5 and 1.5. Their squares add to 5.
          - title: Find the slope
            text: |
              Weight each $y$ by its offset, pairing those with opposite offsets.
              $$\begin{aligned} b &= \frac{1.5(@{Y[4]} - @{Y[1]}) + 0.5(@{Y[3]} - @{Y[2]})}{5} \\ &= @{b} \end{aligned}$$
          - title: Pass the line through the mean point
            text: |
              The mean of $y$ is @{m}, so go back 1.5 units from there.
              $$a = @{m} - 1.5 \times @{par(b)} = @{a}$$
        takeaway: A least-squares line passes through the mean point, and need not pass through any measurement.
      - id: power-law-from-plot
        title: A law from a log-log plot
        skill: 6
        variants:
          - {A: 1, B: 1000, X: 4}
          - {A: 10, B: 100, X: 25}
          - {A: 1000, B: 1, X: 4}
        let:
          p: log10(B / A) / 2
        prompt: |
          Measurements follow the straight line on these logarithmic axes. Its marked ends lie on powers of ten. What does the fitted law predict at $x = @{X}$?
        figures:
          - alt: On log-log axes, a straight line runs from (1, @{A}) to (100, @{B}).
            plot: |
              x 1..100 "x" log
              y 1..1000 "y" log
              line 1,@{A} 100,@{B}
              point 1,@{A}
              point 100,@{B}
        number:
          answer: A * X^p
          decimals: 1
          slips:
            - value: A + (B - A) * (X - 1) / 99
              why: That makes $y$ linear in $x$. It is their logarithms that lie on a line.
            - value: A * (B / A)^((X - 1) / 99)
              why: That fits an exponential, which is straight when only the vertical axis is logarithmic.
        verify: near(log(answer / A) / log(X), log(B / answer) / log(100 / X))
        steps:
          - title: Decide which law is straight on these axes
            text: |
              Both axes are logarithmic, so the law is $y = Cx^p$. At $x = 1$ it equals $C$, which is @{A}.
          - title: Measure the slope in decades
            text: |
              While $x$ covers 2 decades, $y$ @{p > 0 ? "rises" : "falls"} by @{plural(abs(2 * p), "decade")}. So $p = @{p}$.
          - title: Evaluate the law
            text: |
              This is more precise than reading between logarithmic grid lines.
              $$y = @{A} \times @{X}^{@{p}} = @{A * X^p}$$
        takeaway: A straight line on log-log axes is a power law, whose exponent is decades of rise per decade of run.
      - id: line-through-origin
        title: A fit with no intercept
        skill: 5
        kind: chain
        variants:
          - {A: 5, B: 7, C: 13}
          - {A: 3, B: 9, C: 20}
          - {A: 8, B: 13, C: 23}
        let:
          S: A + 2 * B + 4 * C
        prompt: |
          A spring stretched by 1, 2 and 4 cm pulls with measured forces of @{A}, @{B} and @{C} N. The model is $F = kx$, with **no** constant term. Which $k$ minimizes the sum of the squared force residuals?
        number:
          answer: S / 21
          decimals: 2
          unit: N/cm
          slips:
            - value: (A + B / 2 + C / 4) / 3
              why: That averages the three ratios equally. Least squares gives more weight to the longer stretches.
            - value: (A + B + C) / 7
              why: That sends the line through the mean point, which is guaranteed only when the model has an intercept.
            - value: (3 * S - 7 * (A + B + C)) / 14
              why: That is the slope of the best line with a free intercept.
        verify: near(answer, argmin(f(k) = (A - k)^2 + (B - 2 * k)^2 + (C - 4 * k)^2, 0, 20), 1e-4)
        steps:
          - title: Go back to what is being minimized
            text: |
              The usual slope formula assumes an intercept. Here the sum is $\sum (F - kx)^2$, and its derivative in $k$ must vanish.
              $$-2\sum x(F - kx) = 0$$
          - title: Form the two sums that this needs
            text: |
              The condition says that $\sum xF = k\sum x^2$.
              $$@{A} + 2(@{B}) + 4(@{C}) = @{S}$$
              $$1 + 4 + 16 = 21$$
          - title: Solve for the stiffness
            text: |
              The sum of squares is an upward parabola in $k$, so this is its minimum.
              $$k = \frac{@{S}}{21} \approx @{fix(S / 21, 2)}\ \text{N/cm}$$
        takeaway: When the model changes, derive its fit again by setting the derivative of the squared error to zero.
      - id: corrected-reading
        title: A slope after one correction
        skill: 5
        kind: chain
        variants:
          - {b: 2.4, X: 8, old: 31, now: 23}
          - {b: 1.5, X: 0, old: 9, now: 3}
          - {b: 3.2, X: 2, old: 7, now: 17}
        let:
          d: now - old
          w: X - 4
        prompt: |
          A least-squares line with an intercept is fitted to readings at $x = 0$, 2, 4, 6 and 8, and has a slope of @{b}. The reading at $x = @{X}$ was entered as @{old}, but should have been @{now}. What is the slope once it is corrected?
        number:
          answer: b + w * d / 40
          decimals: 2
          slips:
            - value: b - w * d / 40
              why: That tilts the line the wrong way. Its end on the side of the corrected point follows that point.
            - value: b + d / 5
              why: That adds the change in the mean of $y$, which shifts the line rather than tilting it.
            - value: b + w * d / 120
              why: That divides by the sum of the squared inputs. They must be measured from their mean.
        verify: 'xs = [0, 2, 4, 6, 8]; ys = map(xs, f(s) = s == X ? now : old + b * (s - X)); near(answer, (inv([[5, 20], [20, 120]]) * [sum(ys), xs * ys])[2])'
        steps:
          - title: See how one reading enters the slope
            text: |
              The slope is $\sum (x - \bar x)y$ over a sum that involves only $x$. Just one term changes, so the other readings are not needed.
          - title: Find that reading's weight
            text: |
              The mean of $x$ is 4, and the squared offsets add to $16 + 4 + 0 + 4 + 16 = 40$.
              $$\frac{@{X} - 4}{40} = @{w / 40}$$
          - title: Apply the correction
            text: |
              The reading changes by $@{d}$, and the slope by that times its weight.
              $$@{b} + (@{w / 40})(@{d}) = @{b + w * d / 40}$$
        takeaway: A reading's pull on the fitted slope is proportional to its distance from the mean input.
      - id: exponential-fit
        title: The starting amount from a decay
        skill: 6
        kind: chain
        variants:
          - {A: 60, B: 30, C: 20}
          - {A: 40, B: 28, C: 12}
          - {A: 90, B: 40, C: 25}
        let:
          k: log(C / A) / 2
          m: log(A * B * C) / 3
        prompt: |
          A tracer's concentration is @{A}, @{B} and @{C} mg/L at $t = 1$, 2 and 3 hours. Fit $y = Ce^{kt}$ by a least-squares line through $\ln y$ against $t$. What is $C$?
        number:
          answer: exp(m - 2 * k)
          decimals: 1
          unit: mg/L
          slips:
            - value: m - 2 * k
              why: That is the line's intercept, which is $\ln C$.
            - value: A * exp(-k)
              why: That forces the curve through the first reading. The fitted line passes through the mean of the logarithms.
            - value: exp(m)
              why: That is the fitted concentration at the mean time, 2 hours.
        verify: 'L = [log(A), log(B), log(C)]; near(log(answer), (inv([[3, 6], [6, 14]]) * [sum(L), [1, 2, 3] * L])[1])'
        steps:
          - title: Straighten the data
            text: |
              The model becomes $\ln y = \ln C + kt$. The logarithms are @{fix(log(A), 4)}, @{fix(log(B), 4)} and @{fix(log(C), 4)}, with a mean of @{fix(m, 4)}.
          - title: Fit the slope
            text: |
              The times are offset from their mean by −1, 0 and 1, whose squares add to 2.
              $$\frac{@{fix(log(C), 4)} - @{fix(log(A), 4)}}{2} \approx @{fix(k, 4)}$$
          - title: Go back from the mean point to time zero
            text: |
              That is 2 hours earlier, up the falling line.
              $$@{fix(m, 4)} + 2 \times @{fix(-k, 4)} \approx @{fix(m - 2 * k, 3)}$$
          - title: Undo the logarithm
            text: |
              The intercept is $\ln C$.
              $$C = e^{@{fix(m - 2 * k, 3)}} \approx @{fix(exp(m - 2 * k), 1)}\ \text{mg/L}$$
        takeaway: After fitting logarithms, exponentiate the intercept to recover the law's coefficient.
