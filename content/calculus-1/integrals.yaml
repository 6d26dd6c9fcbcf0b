skills:
  - Find antiderivatives of powers, exponentials, sines and cosines
  - Recover a function from its derivative and one value
  - Calculate and compare left, right and midpoint sums
  - Read a definite integral as signed area
  - Evaluate a definite integral with the fundamental theorem
  - Differentiate an integral whose limits vary
lessons:
  - id: antiderivatives
    title: Running Derivatives Backward
    cards:
      - title: Reverse the power rule
        text: |
          An **antiderivative** of $f$ is a function whose derivative is $f$. The **indefinite integral** stands for all of them. For a power, raise the exponent by one and divide by the new exponent.
          $$\int x^n\,dx = \frac{x^{n + 1}}{n + 1} + C$$
          The exception is $n = -1$, since $1/x$ has the antiderivative $\ln|x|$.

          Work term by term, and multiply out products beforehand. For example, $x(4x^2 + 2)$ is $4x^3 + 2x$, which gives $x^4 + x^2 + C$.
      - title: Sines, cosines and exponentials
        text: |
          Every derivative that you know can be read backward as an integral.
          $$\begin{aligned} \int e^x\,dx &= e^x + C \\ \int \cos x\,dx &= \sin x + C \\ \int \sin x\,dx &= -\cos x + C \end{aligned}$$
          The minus sign now appears when you start from the sine, which is easy to get backward. You never have to trust your memory, though: differentiate your answer, and you should get back the function that you started with.
      - title: One value fixes the constant
        text: |
          Adding a constant slides a graph up or down without changing any slope. So a derivative gives a whole family of curves, and one known point picks a single member.

          Suppose that $f'(x) = 2x$ and $f(1) = 3$. Then $f(x) = x^2 + C$, and $1 + C = 3$ gives $C = 2$.

          Going from acceleration to position takes two antiderivatives. Each brings its own constant and needs its own known value.
        figures:
          - alt: Three parabolas of the same shape are stacked one above another. Only the solid one passes through (1, 3).
            plot: |
              x -2..2 "x" step=1
              y -2..8 "y" bare
              axes height=150
              fn x^2 - 1 dashed gray
              fn x^2 + 5 dashed gray
              fn x^2 + 2 blue
              point 1,3 "(1, 3)" above-left
    problems:
      - id: four-antiderivatives
        title: Antiderivatives of roots and reciprocals
        skill: 1
        variants:
          - {k: 6}
          - {k: 9}
        prompt: |
          For $x > 0$, match each function to one of its antiderivatives.
        match:
          - left: $@{k}\sqrt{x}$
            right: $@{2 * k / 3}x^{3/2}$
            why: The exponent rises to $3/2$, and dividing by $3/2$ multiplies by $2/3$.
          - left: $@{k}/\sqrt{x}$
            right: $@{2 * k}x^{1/2}$
            why: The exponent rises from $-1/2$ to $1/2$, and dividing by $1/2$ doubles the coefficient.
          - left: $@{k}/x$
            right: $@{k}\ln x$
            why: This is the one power that the reversed power rule cannot handle.
          - left: $@{k}/x^2$
            right: $-@{k}x^{-1}$
            why: The exponent rises from $-2$ to $-1$, and dividing by $-1$ flips the sign.
        steps:
          - title: Identify each exponent
            text: |
              As powers of $x$, the functions $\sqrt{x}$, $1/\sqrt{x}$, $1/x$ and $1/x^2$ have exponents $1/2$, $-1/2$, $-1$ and $-2$.
          - title: Raise by one and divide
            text: |
              Dividing by the new exponent cancels the factor that differentiating would bring down.
              $$\begin{aligned} @{k}x^{1/2} &\to @{k} \cdot \tfrac23 x^{3/2} = @{2 * k / 3}x^{3/2} \\ @{k}x^{-1/2} &\to @{k} \cdot 2x^{1/2} = @{2 * k}x^{1/2} \\ @{k}x^{-2} &\to -@{k}x^{-1} \end{aligned}$$
          - title: Handle the exception
            text: |
              For $@{k}x^{-1}$, that recipe would divide by zero. The function with derivative $1/x$ is the natural logarithm, so this one gives $@{k}\ln x$.
        takeaway: Only the exponent $-1$ leads to a logarithm, and every other power leads to the next power up.
      - id: integrate-a-square
        title: Integrating a squared sum
        skill: 1
        variants:
          - {c: 3}
          - {c: 6}
          - {c: 9}
        prompt: |
          Find $\int (x^2 + @{c})^2\,dx$.
        choice:
          right:
            value: '"x^5/5 + 2*c*x^3/3 + c^2*x"'
            text: $\frac15 x^5 + @{2 * c / 3}x^3 + @{c^2}x + C$
          wrong:
            - value: '"(x^2 + c)^3/3"'
              text: $\frac13(x^2 + @{c})^3 + C$
              why: That treats the inside as if it were just $x$. Differentiating it brings out an unwanted factor $2x$.
            - value: '"x^5/5 + c^2*x"'
              text: $\frac15 x^5 + @{c^2}x + C$
              why: That squares the sum term by term, which loses the middle term $@{2 * c}x^2$.
            - value: '"x^5/4 + c*x^3 + c^2*x"'
              text: $\frac14 x^5 + @{c}x^3 + @{c^2}x + C$
              why: That divides by the old exponents, 4 and 2. Each term must be divided by its new exponent.
        verify: sameFn(d(x) = slope(answer, x), f(x) = (x^2 + c)^2)
        steps:
          - title: Rewrite the integrand as a sum
            text: |
              The reversed power rule works on powers of $x$, not on powers of a longer expression, so multiply out.
              $$(x^2 + @{c})^2 = x^4 + @{2 * c}x^2 + @{c^2}$$
          - title: Integrate each power
            text: |
              The exponents rise to 5, 3 and 1, since a constant is a multiple of $x^0$.
              $$\frac{x^5}{5} + \frac{@{2 * c}x^3}{3} + @{c^2}x + C$$
          - title: Simplify and differentiate to check
            text: |
              The middle term is $@{2 * c / 3}x^3$. The three terms have derivatives $x^4$, $@{2 * c}x^2$ and @{c^2}, which rebuild the expanded square.
        takeaway: Expand a product or a power of a sum before using the power rule on it.
      - id: pin-the-constant
        title: A function from its slope and one value
        skill: 2
        variants:
          - {a: 3, b: 2, c: 7}
          - {a: 2, b: 5, c: 4}
          - {a: 6, b: 4, c: 3}
        let:
          C: c + a - b
        prompt: |
          If $f'(x) = @{b}e^x + @{a}\sin x$ and $f(0) = @{c}$, what is $f(x)$?
        choice:
          show: '$@{lincomb(it, ["e^x", "\cos x", ""])}$'
          right: {value: '[b, -a, C]'}
          wrong:
            - value: '[b, -a, c]'
              why: That takes the constant to be $f(0)$. The other terms are not zero at $x = 0$, so they contribute too.
            - value: '[b, a, c - a - b]'
              why: That has the right value at zero, but its derivative contains $-@{a}\sin x$. The antiderivative of sine is negative cosine.
            - value: '[b, -a, c - b]'
              why: That takes $\cos 0$ as 0 when solving for the constant. It is 1.
        verify: near(answer[1]*exp(1) + answer[2]*cos(1) + answer[3], ode(f(t, y) = b*exp(t) + a*sin(t), 0, c, 1))
        steps:
          - title: Find the whole family of antiderivatives
            text: |
              The exponential is unchanged. A cosine differentiates to a negative sine, so it needs a minus sign in front.
              $$f(x) = @{b}e^x - @{a}\cos x + C$$
          - title: Evaluate the family at the known point
            text: |
              At $x = 0$, both $e^x$ and $\cos x$ equal 1.
              $$f(0) = @{b} - @{a} + C$$
          - title: Choose the constant that fits
            text: |
              This must equal @{c}, so $C = @{c} - @{b} + @{a} = @{C}$.
              $$f(x) = @{lincomb([b, -a, C], ["e^x", "\cos x", ""])}$$
        takeaway: The constant equals the starting value only if every other term is zero there, so always substitute.
      - id: position-from-acceleration
        title: Position from a changing acceleration
        skill: 2
        kind: chain
        variants:
          - {p: 6, u: -5, s0: 4, T: 3}
          - {p: 12, u: 3, s0: 7, T: 2}
          - {p: 3, u: -2, s0: 5, T: 4}
        let:
          S: p * T^3 / 6 + u * T + s0
        prompt: |
          A slider on a straight track has acceleration $a(t) = @{p}t$, in cm/s². At $t = 0$ its position is @{s0} cm and its velocity is $@{u}$ cm/s. What is its position at $t = @{T}$ s?
        number:
          answer: S
          unit: cm
          slips:
            - value: S - u * T
              why: That leaves out the constant in the velocity. The starting velocity contributes $@{u}t$ to the position.
            - value: S - s0
              why: That is the displacement. The slider began at @{s0} cm.
            - value: p * T^3 / 2 + u * T + s0
              why: That uses $\tfrac12 at^2$ with the final acceleration. That formula holds only when the acceleration is constant.
        verify: 'r = ode(f(t, y) = [y[2], p*t], 0, [s0, u], T); near(answer, r[1])'
        steps:
          - title: Go from acceleration to velocity
            text: |
              Velocity is an antiderivative of $@{p}t$. The power of $t$ vanishes at the start, so the constant is the starting velocity.
              $$v(t) = @{poly([p / 2, 0, u], "t")}$$
          - title: Go from velocity to position
            text: |
              Integrate both terms, the constant included. The new constant is the starting position.
              $$s(t) = @{poly([p / 6, 0, u, s0], "t")}$$
          - title: Evaluate at the given time
            text: |
              With both constants settled, put in $t = @{T}$.
              $$s(@{T}) = @{p * T^3 / 6} @{signed(u * T)} + @{s0} = @{S}\ \text{cm}$$
        takeaway: Fix each constant as soon as it appears, because the next integration turns it into a new term.
      - id: curve-touching-a-line
        title: The antiderivative that touches a line
        skill: 2
        kind: chain
        variants:
          - {q: -3, m: 5, c: 1}
          - {q: 6, m: 2, c: 3}
          - {q: -9, m: 3, c: -4}
        let:
          a: (m - q) / 4
          H: m * a + c
          G: 2 * a^2 + q * a
        prompt: |
          A function has derivative $f'(x) = @{poly([4, q])}$, and the line $y = @{poly([m, c])}$ is tangent to its graph. Find $f(0)$.
        number:
          answer: H - G
          slips:
            - value: c
              why: That is the line's height at $x = 0$. The curve meets the line only at the point of contact, $x = @{a}$.
            - value: H
              why: That is $f(@{a})$, the height at the point of contact. Use it to find the constant.
        verify: gap(u) = answer + integrate(g(t) = 4*t + q, 0, u) - m*u - c; abs(gap(argmin(gap, -6, 6))) < 1e-6
        steps:
          - title: Find where the curve has the line's slope
            text: |
              No point of the graph is given, but the tangent supplies one. The slopes agree at the point of contact.
              $$@{poly([4, q])} = @{m}, \quad x = @{a}$$
          - title: Get the height there from the line
            text: |
              The curve and the line share this point.
              $$f(@{a}) = @{m}(@{a}) @{signed(c)} = @{H}$$
          - title: Fit the antiderivative to that point
            text: |
              Integrating gives $f(x) = @{poly([2, q, 0])} + C$. At $x = @{a}$,
              $$@{2 * a^2} @{signed(q * a)} + C = @{H}$$
              So $C = @{H - G}$. The other terms vanish at zero, which makes $f(0) = @{H - G}$.
        takeaway: A tangent line hides an initial value, since its slope locates the point and its equation gives the height.
  - id: sums-and-signed-area
    title: Sums and Signed Area
    cards:
      - title: Add up rectangles
        text: |
          A **Riemann sum** cuts an interval into pieces and adds each piece's width times a height. The height is the function's value at the piece's **left** end, **right** end or **midpoint**.

          For $f(x) = x^2$ on $[0, 4]$ with two pieces of width 2, the left sum is $2(0 + 4) = 8$ and the right sum, shown here, is $2(4 + 16) = 40$. The midpoint sum is $2(1 + 9) = 20$.

          This function rises, so left heights give too little and right heights too much. Narrower pieces reduce both errors.
        figures:
          - alt: Two rectangles of width 2 and heights 4 and 16 touch the rising parabola at their top right corners.
            plot: |
              x 0..5 "x" step=1
              y 0..20 "y" step=4
              axes height=130
              histogram 0..4 4 16 orange
              fn x^2 blue
      - title: The integral is signed area
        text: |
          As the pieces narrow, the sums approach the **definite integral** $\int_a^b f(x)\,dx$. Negative heights give negative terms, so it equals the area above the axis **minus** the area below.

          Here one triangle has area $\tfrac12(3)(3) = 4.5$ and the other $\tfrac12(1)(1) = 0.5$, so the integral from 0 to 4 is $4.5 - 0.5 = 4$.

          If $f$ is a rate, such as liters per minute, then the integral over time is the net amount, in liters.
        figures:
          - alt: The line from (0, 3) to (4, −1) makes a large shaded triangle above the x axis and a small one below it.
            plot: |
              x 0..5 "x" step=1
              y -2..4 "y" step=1
              axes height=140
              shade 3 - x on=0..3 blue
              shade 3 - x on=3..4 orange
              line 0,3 4,-1 blue
      - title: Rules that come from area
        text: |
          Integrals over neighboring intervals add. The integral of a sum is the sum of the integrals, and a constant factor moves outside.

          A constant function makes a rectangle, so its integral depends on the width:
          $$\int_a^b k\,dx = k(b - a)$$
          Running from right to left makes every width negative, so swapping the limits changes the sign:
          $$\int_b^a f(x)\,dx = -\int_a^b f(x)\,dx$$
    problems:
      - id: midpoint-sum
        title: A midpoint sum
        skill: 3
        variants:
          - {k: 12}
          - {k: 24}
          - {k: 18}
        let:
          S: k / 2 + k / 4 + k / 6
        prompt: |
          Estimate this integral with a midpoint sum that uses three pieces of equal width.
          $$\int_1^7 \frac{@{k}}{x}\,dx$$
        number:
          answer: 2 * S
          decimals: 1
          slips:
            - value: S
              why: That adds the heights only. Each rectangle is 2 units wide.
            - value: 2 * (k + k / 3 + k / 5)
              why: That takes the heights at 1, 3 and 5, which makes a left sum.
            - value: k + 2 * k / 3 + 2 * k / 5 + k / 7
              why: That averages the two end heights of each piece. A midpoint sum averages the inputs and takes the height there.
        verify: near(answer, sumOf(g(j) = 0.1 * k / (2*round((0.95 + j/10) / 2)), 1, 60))
        steps:
          - title: Cut the interval into pieces
            text: |
              Each has width $(7 - 1)/3 = 2$, so the pieces are $[1, 3]$, $[3, 5]$ and $[5, 7]$.
          - title: Find the height at the center of each
            text: |
              The midpoints are 2, 4 and 6. Dividing @{k} by each gives heights of @{k / 2}, @{k / 4} and @{k / 6}.
            figures:
              - alt: Three rectangles of width 2 have heights @{k / 2}, @{k / 4} and @{k / 6}. The falling curve passes through the middle of each top edge.
                plot: |
                  x 0..8 "x" step=1
                  y 0..@{k} "y" step=@{k / 6}
                  axes height=150
                  histogram 1..7 @{k / 2} @{k / 4} @{k / 6} orange
                  fn @{k}/x on=1..7 blue
                  point 2,@{k / 2}
                  point 4,@{k / 4}
                  point 6,@{k / 6}
          - title: Add the areas of the rectangles
            text: |
              They share one width, so it can multiply the total of the heights.
              $$2(@{k / 2} + @{k / 4} + @{k / 6}) = @{2 * S}$$
        takeaway: In a midpoint sum, find the middle of each piece before you evaluate the function.
      - id: triangle-and-semicircle
        title: An integral from familiar shapes
        skill: 4
        variants:
          - {a: 4, H: 4, r: 2}
          - {a: 2, H: 3, r: 3}
          - {a: 2, H: 4, r: 2}
        let:
          b: a + 2 * r
          T: a * H / 2
          S: pi * r^2 / 2
        prompt: |
          The graph of $f$ consists of two line segments and a semicircle. Find $\int_0^{@{b}} f(x)\,dx$.
        figures:
          - alt: The graph rises straight from the origin to (@{a / 2}, @{H}) and falls straight to (@{a}, 0). A semicircle below the axis then runs from x = @{a} to x = @{b}.
            plot: |
              x 0..9 "x" step=1
              y -4..5 "y" step=1
              axes equal
              line 0,0 @{a / 2},@{H} @{a},0 blue
              param @{a + r} + @{r}*cos(t), @{r}*sin(t) on=pi..2*pi blue
        number:
          answer: T - S
          decimals: 2
          slips:
            - value: T + S
              why: That is the total area. The semicircle is below the axis, so it counts as negative.
            - value: T - 2 * S
              why: That subtracts a whole circle. The region is only half of one.
            - value: 2 * T - S
              why: That takes the triangle's area as base times height, without halving it.
        verify: near(answer, integrate(f(t) = H*(1 - abs(2*t/a - 1)), 0, a) - integrate(g(t) = sqrt(abs(r^2 - (t - a - r)^2)), a, a + 2*r), 1e-4)
        steps:
          - title: Measure the part above the axis
            text: |
              From 0 to @{a}, the segments and the axis enclose a triangle of height @{H}.
              $$\tfrac12(@{a})(@{H}) = @{T}$$
          - title: Measure the part below the axis
            text: |
              The semicircle spans @{2 * r} units, so its radius is @{r}.
              $$\tfrac12\pi(@{r})^2 \approx @{fix(S, 3)}$$
          - title: Combine the areas with their signs
            text: |
              Along the semicircle $f$ is negative, so that area is subtracted.
              $$@{T} - @{fix(S, 3)} \approx @{fix(T - S, 2)}$$
        takeaway: When a graph is made of lines and circles, geometry gives its integral with no antiderivative.
      - id: leak-upper-estimate
        title: An upper estimate from uneven readings
        skill: 3
        kind: chain
        variants:
          - {T: [0, 2, 5, 9], R: [20, 14, 9, 6]}
          - {T: [0, 1, 5, 12], R: [30, 25, 12, 4]}
          - {T: [0, 4, 6, 15], R: [18, 11, 8, 2]}
        let:
          W: '[T[2] - T[1], T[3] - T[2], T[4] - T[3]]'
          U: R[1] * W[1] + R[2] * W[2] + R[3] * W[3]
        prompt: |
          Water leaks from a tank at a rate that is always decreasing.

          | Time (min) | Rate (L/min) |
          |---|---|
          | @{T[1]} | @{R[1]} |
          | @{T[2]} | @{R[2]} |
          | @{T[3]} | @{R[3]} |
          | @{T[4]} | @{R[4]} |

          Of the left and right Riemann sums on these three intervals, one is sure to **overestimate** the water lost. What is its value?
        number:
          answer: U
          unit: L
          slips:
            - value: R[2] * W[1] + R[3] * W[2] + R[4] * W[3]
              why: That is the right sum. A falling rate is lowest at the end of each interval, so it underestimates.
            - value: (R[1] + R[2] + R[3]) * T[4] / 3
              why: That gives every interval a width of @{T[4] / 3} minutes, but the readings are unevenly spaced.
        verify: 'near(answer, sumOf(g(j) = max(map(1:3, h(n) = T[n + 1] >= j ? R[n] : 0)), 1, T[4]))'
        steps:
          - title: Decide where each interval's rate is highest
            text: |
              The leak keeps slowing, so each interval starts at its fastest rate. Holding that rate throughout counts too much water, which makes the left sum the overestimate.
          - title: Find the width of each interval
            text: |
              Subtracting neighboring times gives widths of @{W[1]}, @{W[2]} and @{W[3]} minutes. They differ, so no common width can be factored out.
          - title: Multiply each starting rate by its width
            text: |
              Liters per minute times minutes gives liters. The last reading starts no interval, so it is not used.
              $$\begin{aligned} &@{R[1]}(@{W[1]}) + @{R[2]}(@{W[2]}) + @{R[3]}(@{W[3]}) \\ &= @{U}\ \text{L} \end{aligned}$$
        takeaway: With a table, each reading gets its own interval's width, and the trend tells you which sum is too high.
      - id: rank-the-sums
        title: Ranking four sums and an integral
        skill: 3
        prompt: |
          For the function shown on $[0, 4]$, $L_n$ and $R_n$ are the left and right Riemann sums with $n$ equal pieces. Order these five numbers from least to greatest.
        figures:
          - alt: A curve stays above the x axis and falls all the way from (0, 5) to (4, 1).
            plot: |
              x 0..5 "x" step=1
              y 0..6 "y" step=1
              axes height=140
              fn 5 - x^2/4 on=0..4 "f" at=2.5
        order:
          - text: $R_2$
            why: Right ends give the lowest heights, and two wide pieces miss the most area.
          - text: $R_4$
            why: Halving each piece raises its left half, which recovers some of what $R_2$ missed.
          - text: $\int_0^4 f(x)\,dx$
            why: Even the narrower right rectangles lie entirely under the curve.
          - text: $L_4$
            why: Left ends give the greatest heights, so these rectangles cover the region with some to spare.
          - text: $L_2$
            why: Wider left rectangles hold their starting heights for longer, so they overshoot more.
        steps:
          - title: Compare each kind of rectangle with the curve
            text: |
              The function falls, so it is highest at the left end of every piece and lowest at the right. Both left sums are above the integral, and both right sums are below it.
          - title: See what halving the pieces does
            text: |
              When a left rectangle is split, its second half drops to meet the curve, so $L_4 < L_2$. When a right rectangle is split, its first half rises, so $R_4 > R_2$.
            figures:
              - alt: Four shaded left rectangles cover the falling curve. The dashed outline of the two wider left rectangles stands higher over the second and fourth.
                plot: |
                  x 0..5 "x" step=1
                  y 0..6 "y" step=1
                  axes height=140
                  histogram 0..4 5 4.75 4 2.75 orange
                  line 0,5 2,5 2,4 4,4 4,0 "L_2" dashed green at=3.5 above
                  fn 5 - x^2/4 on=0..4 blue
          - title: Put the comparisons together
            text: |
              The finer sums sit closer to the integral $I$ on each side.
              $$R_2 < R_4 < I < L_4 < L_2$$
        takeaway: For a function that only falls or only rises, the left and right sums close in on the integral from opposite sides.
      - id: backward-with-a-constant
        title: An integral from two known areas
        skill: 4
        kind: chain
        variants:
          - {A: 4, B: 10, k: 3}
          - {A: 5, B: 14, k: 2}
          - {A: 3, B: 8, k: 4}
        prompt: |
          Region P has area @{A} and region Q has area @{B}. Find
          $$\int_7^1 \left(f(x) + @{k}\right)dx$$
        figures:
          - alt: The graph of f encloses region P above the x axis from x = 1 to 3, and region Q below it from x = 3 to 7.
            plot: |
              x 0..8 "x" ticks=1,3,7
              y @{-B * 0.45}..@{A} "y" bare
              axes height=160 nogrid
              shade @{A}*pi/4*sin(pi*(x - 1)/2) on=1..3 "P" blue
              shade -@{B}*pi/8*sin(pi*(x - 3)/4) on=3..7 "Q" orange
              fn @{A}*pi/4*sin(pi*(x - 1)/2) on=1..3 blue
              fn -@{B}*pi/8*sin(pi*(x - 3)/4) on=3..7 "f" blue at=6.3 below-right
        number:
          answer: -(A - B + 6 * k)
          slips:
            - value: A - B + 6 * k
              why: That is the integral from 1 to 7. The limits run the other way, which reverses the sign.
            - value: -(A - B + k)
              why: That adds the @{k} only once. It raises the graph across a width of 6, which adds @{6 * k}.
            - value: -(A + B + 6 * k)
              why: That counts Q as positive. It lies below the axis.
        verify: near(answer, integrate(g(t) = k - B*pi/8*sin(pi*(t - 3)/4), 7, 3) + integrate(h(t) = k + A*pi/4*sin(pi*(t - 1)/2), 3, 1))
        steps:
          - title: Integrate f alone from left to right
            text: |
              Region P is above the axis and Q is below it, so they count with opposite signs.
              $$\int_1^7 f(x)\,dx = @{A} - @{B} = @{A - B}$$
          - title: Include the constant
            text: |
              The constant contributes a rectangle of height @{k} and width $7 - 1 = 6$. From left to right, the total is
              $$@{A - B} + @{k} \cdot 6 = @{A - B + 6 * k}$$
          - title: Account for the direction
            text: |
              The question runs from 7 down to 1. That reverses the sign of the whole integral, constant included, and gives $@{-(A - B + 6 * k)}$.
        takeaway: An integral's sign depends both on which side of the axis the graph is and on which way the limits run.
  - id: fundamental-theorem
    title: The Fundamental Theorem
    cards:
      - title: An integral is a total change
        text: |
          Adding up a rate over an interval gives the total change. So if $f$ is continuous on $[a, b]$ and $F$ is any antiderivative of it, the **fundamental theorem of calculus** says
          $$\int_a^b f(x)\,dx = F(b) - F(a)$$
          Any $+\,C$ would cancel, so we leave it out. Square brackets stand for this subtraction:
          $$\int_1^2 3x^2\,dx = \left[x^3\right]_1^2 = 8 - 1 = 7$$
          If the formula for $f$ changes partway, split the integral there.
      - title: Area grows at the height of the graph
        text: |
          Let the upper limit move, and the signed area so far becomes a function of $x$. A small step adds a thin strip whose height is $f(x)$. So for continuous $f$,
          $$\frac{d}{dx}\int_a^x f(t)\,dt = f(x)$$
          This is the other half of the fundamental theorem. The accumulated area rises while $f$ is positive and falls while $f$ is negative.
        figures:
          - alt: The area under a curve is shaded from a to x. A thin extra strip just beyond x has the height of the curve there.
            plot: |
              x 0..7 "t" bare
              y 0..5 "y" bare
              axes height=130 nogrid
              shade 2 + 0.3*x + 0.5*sin(x) on=1..5 "area so far" blue
              shade 2 + 0.3*x + 0.5*sin(x) on=5..5.35 orange
              fn 2 + 0.3*x + 0.5*sin(x) "f" blue at=6.3 above
              xtick 1 "a"
              xtick 5 "x"
      - title: A moving limit brings its own rate
        text: |
          If the upper limit is a function $u(x)$, the edge of the region moves at the rate $u'(x)$. By the chain rule, the area changes at $f(u)\,u'$. For example,
          $$\frac{d}{dx}\int_1^{x^3} \ln t\,dt = 3x^2\ln(x^3)$$
          A moving **lower** limit works the same way but takes area away as it advances, so its term is subtracted.
    problems:
      - id: evaluate-with-a-root
        title: A definite integral with a root
        skill: 5
        variants:
          - {p: 4, q: 3, r: 2}
          - {p: 2, q: 5, r: 3}
          - {p: 6, q: 4, r: 2}
        let:
          top: p * r^4 / 2 - 2 * q * r
          low: p / 2 - 2 * q
        prompt: |
          Evaluate this integral.
          $$\int_1^{@{r^2}} \left(@{p}x - \frac{@{q}}{\sqrt{x}}\right)dx$$
        number:
          answer: top - low
          slips:
            - value: top
              why: That is $F(@{r^2})$ alone. The value at the lower limit must be subtracted.
            - value: top - p / 2 - 2 * q
              why: That subtracts only the first term of $F(1)$. The minus sign applies to both of its terms.
            - value: p * (r^4 - 1) / 2 - q * (r - 1) / 2
              why: That multiplies by the new exponent $1/2$. Dividing by it doubles the coefficient.
        verify: near(answer, integrate(f(t) = p*t - q/sqrt(t), 1, r^2))
        steps:
          - title: Find an antiderivative
            text: |
              The second term is $-@{q}x^{-1/2}$. Its exponent rises to $1/2$, and dividing by $1/2$ doubles the coefficient.
              $$F(x) = @{coef(p / 2, "x^2")} - @{2 * q}\sqrt{x}$$
          - title: Evaluate it at both limits
            text: |
              The integrand is continuous from 1 to @{r^2}, so only these two values are needed.
              $$\begin{aligned} F(@{r^2}) &= @{p * r^4 / 2} - @{2 * q * r} = @{top} \\ F(1) &= @{p / 2} - @{2 * q} = @{low} \end{aligned}$$
          - title: Take upper minus lower
            text: |
              The integral is the change in $F$, which goes from $@{low}$ to @{top}.
              $$@{top} - (@{low}) = @{top - low}$$
        takeaway: Work out $F(b)$ and $F(a)$ as separate numbers before subtracting, so that no sign gets lost.
      - id: slope-of-area-function
        title: The slope of an area function
        skill: 6
        variants:
          - {c: 8, a: 2}
          - {c: 9, a: 3}
          - {c: 17, a: 4}
        let:
          r: sqrt(a^3 + c)
        prompt: |
          Find $F'(@{a})$, where
          $$F(x) = \int_1^x \sqrt{t^3 + @{c}}\,dt$$
        number:
          answer: r
          slips:
            - value: 3 * a^2 / (2 * r)
              why: That differentiates the integrand, which gives $F''(@{a})$. The first derivative only undoes the integral.
            - value: r - sqrt(1 + c)
              why: That subtracts the integrand's value at 1. The lower limit is not moving, so it adds nothing to the rate.
        verify: F(u) = integrate(f(t) = sqrt(t^3 + c), 1, u); near(answer, (F(a + 0.001) - F(a - 0.001)) / 0.002, 1e-4)
        steps:
          - title: Think of the function as a growing area
            text: |
              $F(x)$ is the area under $\sqrt{t^3 + @{c}}$ from 1 to $x$. We want only its rate of growth, so no antiderivative is needed.
          - title: Find the rate at the moving edge
            text: |
              New area arrives in thin strips at $t = x$, each as tall as the curve is there.
              $$F'(x) = \sqrt{x^3 + @{c}}$$
          - title: Evaluate that height
            text: |
              The edge is at $x = @{a}$.
              $$F'(@{a}) = \sqrt{@{a^3} + @{c}} = @{r}$$
        takeaway: The derivative of an integral from a constant to $x$ is the integrand at $x$, whatever the constant.
      - id: integrate-two-pieces
        title: Integrating a piecewise function
        skill: 5
        kind: chain
        variants:
          - {p: 2, k: 3, m: 4}
          - {p: 5, k: 2, m: 3}
          - {p: 3, k: 4, m: 6}
        prompt: |
          Find $\int_{-\pi}^{\ln @{m}} f(x)\,dx$ for
          $$f(x) = \begin{cases} @{p}\sin x, & x < 0 \\ @{k}e^x, & x \ge 0 \end{cases}$$
        number:
          answer: k * (m - 1) - 2 * p
          slips:
            - value: k * (m - 1) + 2 * p
              why: That makes the sine's part positive. From $-\pi$ to 0 the sine is below the axis, and its antiderivative is $-\cos x$.
            - value: k * m - 2 * p
              why: That assumes the limit 0 contributes nothing to the exponential's part, but $e^0$ is 1.
        verify: near(answer, integrate(f(t) = p*sin(t), -pi, 0) + integrate(g(t) = k*exp(t), 0, log(m)))
        steps:
          - title: Split where the formula changes
            text: |
              No one antiderivative covers both formulas, so integrate from $-\pi$ to 0 and from 0 to $\ln @{m}$ separately. The jump at a single point has no area.
          - title: Integrate the sine piece
            text: |
              An antiderivative is $-@{p}\cos x$. The cosine is 1 at zero and $-1$ at $-\pi$.
              $$\left[-@{p}\cos x\right]_{-\pi}^0 = -@{p} - @{p} = @{-2 * p}$$
          - title: Integrate the exponential piece
            text: |
              The exponential undoes the logarithm in the upper limit, so $e^{\ln @{m}}$ is just @{m}.
              $$\left[@{k}e^x\right]_0^{\ln @{m}} = @{k * m} - @{k} = @{k * (m - 1)}$$
          - title: Add the two integrals
            text: |
              The sine's part already carries its negative sign.
              $$@{-2 * p} + @{k * (m - 1)} = @{k * (m - 1) - 2 * p}$$
        takeaway: Give each piece of a piecewise function its own antiderivative and its own limits.
      - id: both-limits-move
        title: An integral with two moving limits
        skill: 6
        kind: chain
        variants:
          - {k: 3}
          - {k: 4}
          - {k: 5}
        prompt: |
          Which expression is $G'(x)$?
          $$G(x) = \int_{@{k}x}^{x^2} \sin(t^2)\,dt$$
        choice:
          right:
            value: '"2*x*sin(x^4) - k*sin(k^2*x^2)"'
            text: $2x\sin(x^4) - @{k}\sin(@{k^2}x^2)$
          wrong:
            - value: '"sin(x^4) - sin(k^2*x^2)"'
              text: $\sin(x^4) - \sin(@{k^2}x^2)$
              why: That has the heights at the two edges but not the rates at which the edges move, $2x$ and @{k}.
            - value: '"2*x*sin(x^4) + k*sin(k^2*x^2)"'
              text: $2x\sin(x^4) + @{k}\sin(@{k^2}x^2)$
              why: That adds the lower limit's term. A lower limit that advances removes area, so its term is subtracted.
            - value: '"2*x*sin(x^2) - k*sin(k*x)"'
              text: $2x\sin(x^2) - @{k}\sin(@{k}x)$
              why: That puts each limit in place of $t^2$. It replaces $t$, and is then squared.
        verify: G(u) = integrate(f(t) = sin(t^2), k*u, u^2); near(at(answer, 0.7), (G(0.7001) - G(0.6999)) / 0.0002, 1e-3)
        steps:
          - title: Give the unknown antiderivative a name
            text: |
              We cannot write a simple one, but we only need to know that $F'(t) = \sin(t^2)$. By the fundamental theorem,
              $$G(x) = F(x^2) - F(@{k}x)$$
          - title: Differentiate with the chain rule
            text: |
              Each limit is an inside function and brings its own derivative.
              $$G'(x) = 2xF'(x^2) - @{k}F'(@{k}x)$$
          - title: Put the limits into the integrand
            text: |
              The integrand squares its input, and $(x^2)^2 = x^4$ while $(@{k}x)^2 = @{k^2}x^2$. So $G'(x)$ is
              $$2x\sin(x^4) - @{k}\sin(@{k^2}x^2)$$
        takeaway: Each moving limit contributes the integrand there times its own rate, upper minus lower.
      - id: greatest-accumulation
        title: The peak of an accumulated area
        skill: 6
        kind: chain
        variants:
          - {H: 4, p: 3, q: 5}
          - {H: 3, p: 2, q: 5}
          - {H: 2, p: 3, q: 4}
        let:
          A: H * (p - 1)
          B: H * (q - p) / 2
        prompt: |
          The graph of $f$ is made of line segments, and
          $$g(x) = \int_1^x f(t)\,dt$$
          What is the greatest value of $g$ on $[1, 8]$?
        figures:
          - alt: The graph is level at height @{H} from t = 0 to @{p}, falls straight to (@{q}, 0), continues down to (6, −2), and rises straight to (8, 0).
            plot: |
              x 0..8 "t" step=1
              y -3..5 "y" step=1
              axes height=190
              line 0,@{H} @{p},@{H} @{q},0 6,-2 8,0 "f" at=1.5 above
        number:
          answer: A + B
          slips:
            - value: A + B + H
              why: That counts the area from $t = 0$. The integral starts at 1.
            - value: A + B - (8 - q)
              why: That is $g(8)$. After $t = @{q}$ the integrand is negative, so $g$ has fallen from its peak by then.
            - value: A
              why: That stops where $f$ begins to fall. Area keeps accumulating as long as $f$ is above the axis.
        verify: 'f(t) = t < q ? min(H, H*(q - t)/(q - p)) : max(-2*(t - q)/(6 - q), t - 8); near(answer, max(map(1:14, g(n) = sumOf(s(j) = f(0.75 + j/2) / 2, 1, n))))'
        steps:
          - title: Read the graph as a derivative
            text: |
              By the fundamental theorem, $g' = f$. So $g$ rises while the graph is above the axis and falls while it is below.
          - title: Locate the maximum
            text: |
              The graph is positive until $t = @{q}$ and never positive after that, so $g$ is greatest at $x = @{q}$.
          - title: Measure the area up to that point
            text: |
              Starting from the lower limit, there is a rectangle from 1 to @{p} and a triangle from @{p} to @{q}.
              $$g(@{q}) = (@{p - 1})(@{H}) + \tfrac12(@{q - p})(@{H}) = @{A + B}$$
        takeaway: An accumulated area peaks where the integrand crosses from positive to negative.
