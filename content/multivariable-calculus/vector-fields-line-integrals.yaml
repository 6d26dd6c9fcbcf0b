skills:
  - Connect a vector field's formula with its arrows
  - Integrate a scalar function along a curve
  - Find the work that a field does along a path
  - Test for a conservative field and find its potential
  - Evaluate a line integral from a potential at the endpoints
  - Find circulation with Green's theorem
lessons:
  - id: fields-and-curves
    title: Fields, and Sums Along Curves
    cards:
      - title: An arrow at every point
        text: |
          A **vector field** $\mathbf{F} = \langle P, Q \rangle$ attaches an arrow to each point, such as the wind's velocity there. To read one, test points on the axes, where a variable is zero. Then compare it with the position vector $\langle x, y \rangle$. A multiple of that vector is radial, and a field perpendicular to it circles the origin.

          For $\mathbf{F} = \langle 1, x \rangle$, every arrow points to the right. They tilt up where $x > 0$ and down where $x < 0$.
        figures:
          - alt: All the arrows point to the right. They slope downward on the left of the y-axis and upward on its right.
            plot: |
              x -3.5..3.5 "x" bare
              y -1.6..1.6 "y" bare
              axes equal nogrid
              vectors 1, x step=1
      - title: Weight each piece by its length
        text: |
          The integral $\int_C f\,ds$ adds the values of $f$ along a curve, each times a small length. It gives the mass of a wire from its density, or the area of a fence from its height. Divided by the curve's length, it gives the average of $f$.

          Parametrize the curve, and use $ds = |\mathbf{r}'(t)|\,dt$. On the quarter circle $\langle 2\cos t, 2\sin t \rangle$, the speed is 2, so
          $$\int_C x\,ds = \int_0^{\pi/2} 4\cos t\,dt = 4$$
          The direction of travel makes no difference.
    problems:
      - id: formula-from-arrows
        title: The formula behind the arrows
        skill: 1
        variants:
          - {M: [0, 1, 1, 0], key: swap, east: up, north: right}
          - {M: [0, 1, -1, 0], key: cw, east: down, north: right}
          - {M: [1, 0, 0, -1], key: squeeze, east: right, north: down}
        prompt: |
          Which vector field is shown? All the arrows are scaled by one factor.
        figures:
          - alt: Arrows grow longer away from the origin. On the positive x-axis they point @{east}, and on the positive y-axis they point @{north}.
            plot: |
              x -3.6..3.6 "x" bare
              y -2.6..2.6 "y" bare
              axes equal nogrid
              vectors (@{M[1]})*x + (@{M[2]})*y, (@{M[3]})*x + (@{M[4]})*y step=1
        choice:
          pick: key
          options:
            - id: swap
              text: $\langle y, x \rangle$
              why: That points up on the positive $x$-axis and right on the positive $y$-axis.
            - id: cw
              text: $\langle y, -x \rangle$
              why: That circles clockwise, pointing down on the positive $x$-axis.
            - id: ccw
              text: $\langle -y, x \rangle$
              why: That circles counterclockwise, pointing left on the positive $y$-axis.
            - id: squeeze
              text: $\langle x, -y \rangle$
              why: That runs along the axes, outward on the $x$-axis and inward on the $y$-axis.
        verify: 'F = answer == "swap" ? [3, 2] : (answer == "cw" ? [3, -2] : (answer == "ccw" ? [-3, 2] : [2, -3])); F == [2*M[1] + 3*M[2], 2*M[3] + 3*M[4]]'
        steps:
          - title: Read the arrows where y is zero
            text: |
              On the positive $x$-axis they point @{east}. So at $(1, 0)$, the formula must point along $@{vec([M[1], M[3]])}$.
          - title: Read the arrows where x is zero
            text: |
              On the positive $y$-axis they point @{north}. So at $(0, 1)$, it must point along $@{vec([M[2], M[4]])}$.
          - title: Combine the two readings
            text: |
              Every candidate is linear, so it equals $x$ times its value at $(1, 0)$, plus $y$ times its value at $(0, 1)$.
              $$\mathbf{F} = \langle @{lincomb([M[1], M[2]], ["x", "y"])}, @{lincomb([M[3], M[4]], ["x", "y"])} \rangle$$
        takeaway: One arrow on each axis is enough to identify a linear field.
      - id: radial-or-circling
        title: Radial and circling fields
        skill: 1
        kind: chain
        prompt: |
          Let $r = \sqrt{x^2 + y^2}$. Match each field to the direction of its arrows, and to what their length does as $r$ grows.
        match:
          - left: $\langle -x, -y \rangle/r$
            right: Inward, constant
            why: Dividing a vector of length $r$ by $r$ leaves a unit vector.
          - left: $\langle -x, -y \rangle/r^2$
            right: Inward, shrinking
            why: It opposes the position vector, with length $1/r$.
          - left: $\langle y, -x \rangle/r$
            right: Clockwise, constant
            why: It is a unit vector that points down at $(1, 0)$.
          - left: $\langle -y, x \rangle/r$
            right: Counterclockwise, constant
            why: It is a unit vector that points up at $(1, 0)$.
        steps:
          - title: Compare each numerator with the position vector
            text: |
              The vector $\langle -x, -y \rangle$ is its opposite, so it points inward. The other two have a dot product of zero with $\langle x, y \rangle$, so they are tangent to circles.
          - title: Find which way the circling fields turn
            text: |
              At $(1, 0)$, the vector $\langle -y, x \rangle$ points up, which is counterclockwise. Its negative turns clockwise.
          - title: Find the lengths
            text: |
              Every numerator has length $r$. Dividing by $r$ leaves a constant length of 1, and only dividing by $r^2$ makes the arrows shrink.
        takeaway: Read a field as a direction times a length, and remember that the numerator has a length of its own.
      - id: product-along-segment
        title: A product along a segment
        skill: 2
        variants:
          - {p: 3, d: [2, 3, 6]}
          - {p: 1, d: [6, 2, 3]}
          - {p: 2, d: [3, 6, 6]}
        let:
          L: norm(d)
          I: p * d[1] / 2 + d[1] * d[2] / 3
        prompt: |
          Find $\int_C xy\,ds$, where $C$ is the straight segment from $(@{d[1]}, @{p + d[2]}, @{d[3]})$ to $(0, @{p}, 0)$.
        number:
          answer: L * I
          slips:
            - value: I
              why: That replaces $ds$ by $dt$, as if the segment had length 1.
            - value: -L * I
              why: That gives $ds$ a sign because the coordinates decrease. A length is positive in either direction.
        verify: 'near(answer, sumOf(s(j) = d[1]*(1 - (j - 0.5)/200)*(p + d[2] - d[2]*(j - 0.5)/200)*norm(d/200), 1, 200), 1e-4)'
        steps:
          - title: Parametrize from the more convenient end
            text: |
              An integral with $ds$ does not depend on direction, so start at $(0, @{p}, 0)$. For $0 \le t \le 1$,
              $$\mathbf{r} = \langle @{d[1]}t,\ @{p} + @{d[2]}t,\ @{d[3]}t \rangle$$
          - title: Find the element of length
            text: |
              The coordinate $z$ is not in the integrand, but it still lengthens the path.
              $$|\mathbf{r}'| = \sqrt{@{d[1]^2} + @{d[2]^2} + @{d[3]^2}} = @{L}$$
          - title: Integrate the function times the speed
            text: |
              On the segment, $xy = @{p * d[1]}t + @{d[1] * d[2]}t^2$.
              $$@{L}\left(\frac{@{p * d[1]}}{2} + \frac{@{d[1] * d[2]}}{3}\right) = @{L * I}$$
        takeaway: A positive function has a positive integral with respect to length, whichever way the curve runs.
      - id: fence-along-parabola
        title: The area of a curved fence
        skill: 2
        kind: chain
        variants:
          - {p: 4, b: 3}
          - {p: 3, b: 4}
          - {p: 8, b: 6}
        let:
          c: hypot(p, b)
          A: (c^3 - p^3) / (6 * p)
        prompt: |
          A fence stands on level ground along $y = x^2/@{2 * p}$, for $-@{b} \le x \le @{b}$, in meters. Its height at each point is $|x|/2$ meters. Find the area of one side.
        figures:
          - alt: Seen from above, the fence follows a parabola from x = −@{b} to x = @{b}.
            plot: |
              x @{-b - 1}..@{b + 1} "x" ticks=@{-b},@{b}
              y 0..@{ceil(b^2 / (2 * p)) + 0.5} "y" bare
              axes equal nogrid
              fn x^2/@{2 * p} on=@{-b}..@{b} thick
        number:
          answer: 2 * A
          decimals: 2
          unit: m²
          slips:
            - value: b^2 / 2
              why: That gives each panel the width $dx$. The fence runs at a slant, so the width is $ds$.
            - value: A
              why: That covers only the half with $x \ge 0$.
        verify: 'w = b/200; near(answer, sumOf(s(j) = abs((j - 0.5)*w)/2*hypot(w, (2*j - 1)*w^2/(2*p)), -199, 200), 1e-4)'
        steps:
          - title: Find the width of a narrow panel
            text: |
              With $x$ as the parameter, the path has the slope $x/@{p}$.
              $$ds = \tfrac{1}{@{p}}\sqrt{@{p^2} + x^2}\,dx$$
          - title: Multiply by the height
            text: |
              The halves are mirror images, so double the right one, where the height is $x/2$.
              $$A = \frac{1}{@{p}}\int_0^{@{b}} x\sqrt{@{p^2} + x^2}\,dx$$
          - title: Substitute for the expression under the root
            text: |
              The antiderivative is $\tfrac13(@{p^2} + x^2)^{3/2}$, and the root runs from @{p} to @{c}.
              $$\frac{@{c^3} - @{p^3}}{@{3 * p}} \approx @{fix(2 * A, 2)}\ \text{m}^2$$
        takeaway: The area of a curved wall is the integral of its height with respect to length along its base.
      - id: average-chord-from-gate
        title: The average distance to a gate
        skill: 2
        kind: chain
        variants:
          - {R: 50}
          - {R: 30}
          - {R: 80}
        prompt: |
          A circular track of radius @{R} m has a gate at one point. A runner does one lap at a constant speed. What is her average straight-line distance from the gate?
        figures:
          - alt: A dashed chord joins the gate, on a circular track, to the runner at another point of the track.
            diagram: |
              height 140
              circle 0,0 3 blue
              line 3,0 3<125 dashed orange
              point 3,0 "gate" right
              point 3<125 "runner" above-left
        number:
          answer: 4 * R / pi
          decimals: 1
          unit: m
          slips:
            - value: R
              why: That averages the least and greatest distances, but the distance changes slowly on the far side.
            - value: sqrt(2) * R
              why: That averages the squared distance and takes the root afterward.
            - value: pi * R / 2
              why: That measures the distance along the track, not in a straight line.
        verify: 'near(answer, sumOf(s(j) = hypot(R*cos(j*pi/200) - R, R*sin(j*pi/200)), 1, 400)/400, 1e-4)'
        steps:
          - title: Write the distance in terms of the angle run
            text: |
              After an angle $t$, the chord is the base of an isosceles triangle with two sides of @{R} m. Halving that triangle gives, for $0 \le t \le 2\pi$,
              $$f = @{2 * R}\sin(t/2)$$
          - title: Integrate it around the track
            text: |
              At a constant speed, equal lengths count equally. Here $ds = @{R}\,dt$, and $\sin(t/2)$ integrates to 4.
              $$\int_C f\,ds = @{2 * R} \times @{R} \times 4 = @{commas(8 * R^2)}$$
          - title: Divide by the length of the lap
            text: |
              This turns the total into an average.
              $$\frac{@{commas(8 * R^2)}}{@{2 * R}\pi} \approx @{fix(4 * R / pi, 1)}\ \text{m}$$
        takeaway: The average of a function along a curve is its line integral divided by the curve's length.
  - id: work-and-potentials
    title: Work and Potentials
    cards:
      - title: Only the push along the path counts
        text: |
          The **work** of a field $\mathbf{F} = \langle P, Q \rangle$ along a path is
          $$\int_C \mathbf{F} \cdot d\mathbf{r} = \int_C P\,dx + Q\,dy$$
          Write everything in one parameter, running from the start to the end. Reversing the path reverses the sign.

          For $\mathbf{F} = \langle y, 2 \rangle$ along $y = x^3$ from $(0, 0)$ to $(1, 1)$, we have $dy = 3x^2\,dx$, so the work is
          $$\int_0^1 (x^3 + 6x^2)\,dx = \frac94$$
      - title: Some fields are gradients
        text: |
          A field is **conservative** if $\mathbf{F} = \nabla f$ for some **potential** $f$. Its work is then $f(\text{end}) - f(\text{start})$, whatever the path.

          Mixed partials agree, so this needs $P_y = Q_x$. With a third component $R$, it also needs $P_z = R_x$ and $Q_z = R_y$. For a field that is smooth everywhere, these tests are enough.
      - title: Building a potential
        text: |
          Integrate one component, and let the "constant" depend on the other variables. For $\mathbf{F} = \langle e^y, xe^y + 2y \rangle$, integrating $P$ with respect to $x$ gives
          $$f = xe^y + g(y)$$
          Now $f_y = xe^y + g'(y)$ must equal $Q$, so $g' = 2y$ and $f = xe^y + y^2$. The work along any path from $(0, 0)$ to $(3, 1)$ is therefore $3e + 1$.
    problems:
      - id: work-down-a-parabola
        title: Work along a parabola
        skill: 3
        variants:
          - {b: 2, k: 3}
          - {b: 3, k: 2}
          - {b: 2, k: 6}
        let:
          W: b^4 / 4 + 2 * k * b^3 / 3
        prompt: |
          Find the work done by $\mathbf{F} = \langle xy, @{k}x \rangle$ on a particle that moves along $y = x^2$ from $(@{b}, @{b^2})$ to the origin.
        number:
          answer: -W
          slips:
            - value: W
              why: That runs outward from the origin, which is the opposite direction.
            - value: -b^4 / 4 - k * b^2 / 2
              why: That replaces $dy$ by $dx$. On this path, $dy = 2x\,dx$.
        verify: 'P(j) = [b*(1 - j/200), (b*(1 - j/200))^2]; F(w) = [w[1]*w[2], k*w[1]]; near(answer, sumOf(s(j) = dot(F(P(j - 0.5)), P(j) - P(j - 1)), 1, 200), 1e-4)'
        steps:
          - title: Describe the path with one variable
            text: |
              Use $x$ itself, running from @{b} **down** to 0. Then $y = x^2$ and $dy = 2x\,dx$.
          - title: Write the work for a small step
            text: |
              Substitute into $xy\,dx + @{k}x\,dy$.
              $$\mathbf{F} \cdot d\mathbf{r} = (x^3 + @{2 * k}x^2)\,dx$$
          - title: Integrate from start to end
            text: |
              The result is negative, since the field points up and right while the particle moves down and left.
              $$\left[\frac{x^4}{4} + \frac{@{2 * k}x^3}{3}\right]_{@{b}}^{0} = @{-W}$$
        takeaway: In a work integral, the lower limit is the start of the path, even when it is the larger number.
      - id: constants-for-a-gradient
        title: Constants that make a field conservative
        skill: 4
        variants:
          - {p: 6, q: 4}
          - {p: 3, q: 8}
          - {p: 9, q: 2}
        prompt: |
          For which constants is this field conservative?
          $$\mathbf{F} = \langle axy + @{p}z^3,\ @{q}x^2,\ bxz^2 \rangle$$
        choice:
          show: '$a = @{it[1]}$, $b = @{it[2]}$'
          right: {value: '[2*q, 3*p]'}
          wrong:
            - value: '[q, p]'
              why: That matches the coefficients without differentiating.
            - value: '[q/2, p/3]'
              why: That divides by the exponents, as in integrating. Differentiating multiplies by them.
            - value: '[-2*q, -3*p]'
              why: That makes each pair of cross partials add to zero. They must be equal.
        verify: 'near(integrate(f(t) = answer[1]*2*t^2 + p*t^3 + 2*q*t^2 + answer[2]*t^3, 0, 1), integrate(g(u) = 2*answer[1]*u + p, 0, 1)) and near(integrate(h(t) = p*t^3 + answer[2]*t^3, 0, 1), p)'
        steps:
          - title: Compare the cross partials in x and y
            text: |
              Call the components $P$, $Q$ and $R$. Both $P_y = ax$ and $Q_x = @{2 * q}x$ would be $f_{xy}$, so $a = @{2 * q}$.
          - title: Compare the cross partials in x and z
            text: |
              Likewise $P_z = @{3 * p}z^2$ must equal $R_x = bz^2$, so $b = @{3 * p}$.
          - title: Confirm the last pair
            text: |
              Both $Q_z$ and $R_y$ are zero. All three tests pass, and indeed the field is the gradient of
              $$f = @{q}x^2y + @{p}xz^3$$
        takeaway: In space there are three pairs of cross partials, and every pair must agree.
      - id: rank-paths-by-work
        title: Four routes between two points
        skill: 3
        kind: chain
        prompt: |
          Each path runs from $(-2, 0)$ to $(2, 0)$. Path J is a semicircle, K turns at $(0, 1)$, and M turns at $(0, -1)$. Order the paths by the work that $\mathbf{F} = \langle 0, x \rangle$ does along them, from least to greatest.
        figures:
          - alt: Path J is the upper semicircle of radius 2. Path K is two segments through (0, 1). Path L is straight. Path M is two segments through (0, −1).
            plot: |
              x -3..3 "x" bare
              y -1.4..2.4 "y" bare
              axes equal nogrid
              param -2*cos(t), 2*sin(t) on=0..pi blue
              line -2,0 0,1 2,0 orange
              line -2,0 2,0 green thick
              line -2,0 0,-1 2,0 purple
              text 1.4,1.8 "J"
              text 0.8,0.9 "K"
              text 0.4,0.25 "L"
              text 1.1,-0.8 "M"
              point -2,0 "start" below-left
              point 2,0 "end" below-right
        order:
          - text: Path J
            why: It climbs the most on the left and drops the most on the right, against the field both times.
          - text: Path K
            why: It also opposes the field on both sides, but through a smaller height.
          - text: Path L
            why: It is level, and so always perpendicular to the field.
          - text: Path M
            why: It drops where the field points down and climbs where the field points up.
        verify: 'J = integrate(f(t) = -4*cos(t)^2, 0, pi); K = integrate(g(u) = u/2, -2, 0) + integrate(h(u) = -u/2, 0, 2); J < K and K < 0'
        steps:
          - title: Find where the field helps and where it hinders
            text: |
              The field is vertical, so only vertical motion counts. It points down on the left, where $x < 0$, and up on the right.
          - title: Give each path's work a sign
            text: |
              Paths J and K rise on the left and fall on the right, so their work is negative. Path L never rises or falls, so its work is zero. Path M moves with the field throughout.
          - title: Compare the two negative ones
            text: |
              On J, put $x = -2\cos t$ and $y = 2\sin t$.
              $$\int x\,dy = \int_0^{\pi} -4\cos^2 t\,dt = -2\pi$$
              On K, each segment moves 1 unit against an average force of 1, for a total of $-2$.
        takeaway: In a field that is not conservative, paths with the same ends can do work of either sign.
      - id: potential-at-a-point
        title: The value of a potential
        skill: 4
        kind: chain
        variants:
          - {k: 3, c: 5, P: [1, 2, 3]}
          - {k: 2, c: 7, P: [3, 1, 2]}
          - {k: 4, c: 1, P: [2, 3, 2]}
        let:
          A: P[1]^2 * P[2]
          B: k * P[2] * P[3]
          C: P[3]^3
        prompt: |
          A function has $f(0, 0, 0) = @{c}$ and this gradient. Find $f(@{P})$.
          $$\langle 2xy,\ x^2 + @{k}z,\ @{k}y + 3z^2 \rangle$$
        number:
          answer: A + B + C + c
          slips:
            - value: 2 * A + 2 * B + C + c
              why: That integrates all three components and adds the results, which counts each shared term twice.
            - value: A + c
              why: That integrates only the $x$-component, missing the terms that contain no $x$.
        verify: 'F(w) = [2*w[1]*w[2], w[1]^2 + k*w[3], k*w[2] + 3*w[3]^2]; near(answer - c, integrate(g(t) = dot(F(t*P), P), 0, 1))'
        steps:
          - title: Integrate one component
            text: |
              From $f_x = 2xy$ we recover every term that contains $x$.
              $$f = x^2y + g(y, z)$$
          - title: Use the next component to find what is missing
            text: |
              Now $f_y = x^2 + g_y$. The $x^2$ is already accounted for, so $g_y = @{k}z$ and $g = @{k}yz + h(z)$.
          - title: Use the last component and the known value
            text: |
              From $f_z = @{k}y + h'$ we get $h' = 3z^2$. The value at the origin supplies the constant.
              $$f = x^2y + @{k}yz + z^3 + @{c}$$
          - title: Evaluate the potential
            text: |
              At $(@{P})$, its four terms are
              $$@{A} + @{B} + @{C} + @{c} = @{A + B + C + c}$$
        takeaway: A term of a potential that has two variables shows up in two components, but belongs in the potential once.
      - id: work-on-winding-path
        title: Work along a winding path
        skill: 5
        kind: chain
        variants:
          - {a: 2, b: 3, k: 4}
          - {a: 3, b: 2, k: 6}
          - {a: 4, b: 4, k: 2}
        let:
          S: b^2
          E: -(1 + a) * b^2 + k / 2
        prompt: |
          A particle moves for $0 \le t \le 1$ along
          $$\begin{aligned} x &= (1 + @{a}t^5)\cos \pi t \\ y &= @{b}\cos(3\pi t^2) \\ z &= te^{1 - t} \end{aligned}$$
          Find the work done on it by $\mathbf{F} = \langle y^2, 2xy, @{k}z \rangle$.
        number:
          answer: E - S
          slips:
            - value: E
              why: That takes the potential to be zero at $t = 0$, but the path does not start at the origin.
            - value: S - E
              why: That subtracts the end from the start. For $\mathbf{F} = \nabla f$, the work is the gain in $f$.
        verify: 'P(t) = [(1 + a*t^5)*cos(pi*t), b*cos(3*pi*t^2), t*exp(1 - t)]; F(w) = [w[2]^2, 2*w[1]*w[2], k*w[3]]; near(answer, sumOf(s(j) = dot(F(P((j - 0.5)/600)), P(j/600) - P((j - 1)/600)), 1, 600), 1e-3)'
        steps:
          - title: Examine the field before the path
            text: |
              The cross partials $P_y$ and $Q_x$ are both $2y$, and the other two pairs are zero. The field is conservative, so only the ends of the path matter.
          - title: Find a potential
            text: |
              The first two components come from $xy^2$, and the third needs a term of its own.
              $$f = xy^2 + @{coef(k / 2, "z^2")}$$
          - title: Locate the two ends
            text: |
              At $t = 0$ the particle is at $(1, @{b}, 0)$. At $t = 1$ both cosines are $-1$, so it is at $(-@{1 + a}, -@{b}, 1)$.
          - title: Subtract the potentials
            text: |
              The work is the final value minus the starting one.
              $$(@{-(1 + a) * b^2} + @{k / 2}) - @{S} = @{E - S}$$
        takeaway: A complicated path is a cue to test whether the field is conservative.
  - id: greens-theorem
    title: Green's Theorem and Shortcuts
    cards:
      - title: Circulation is the total spin inside
        text: |
          The work around a closed curve is called the **circulation**. Let $C$ run once **counterclockwise** around a region $D$, with $P$ and $Q$ smooth throughout. Green's theorem says that $\oint_C P\,dx + Q\,dy$ equals
          $$\iint_D (Q_x - P_y)\,dA$$
          Going clockwise reverses the sign. For $\langle -y, 2x \rangle$ around a rectangle 4 by 2, the integrand is $2 - (-1) = 3$, so the circulation is 24.
      - title: Cut out the bad points
        text: |
          If the field is undefined at a point inside $C$, surround that point with a small loop and use the theorem on the region in between. The region must stay on your left, so the inner loop is run clockwise.

          With **both** loops counterclockwise, the outer circulation minus the inner one equals the double integral between them. If that integral is 5 and the inner circulation is 2, the outer circulation is 7.
        figures:
          - alt: The outer boundary of a region runs counterclockwise, and the boundary of a hole inside it runs clockwise.
            plot: |
              x -4..4 hidden
              y -1.8..1.8 hidden
              axes equal nogrid
              param 3*cos(t), 1.6*sin(t) blue midarrow
              param 0.7*cos(t), -0.7*sin(t) orange midarrow
              point 0,0 open
              text 1.8,0 "D"
      - title: Peel off the gradient
        text: |
          Line integrals add, so a field can be split into a gradient and a simple remainder. The gradient contributes the change in its potential, which is zero around a closed curve. Only the remainder needs the path.

          For example, $\langle e^{x}\sin y + y,\ e^{x}\cos y \rangle$ is the gradient of $e^x\sin y$, plus $\langle y, 0 \rangle$. Its work is the change in $e^x\sin y$, plus $\int_C y\,dx$.
    problems:
      - id: circulation-around-triangle
        title: Circulation around a triangle
        skill: 6
        variants:
          - {a: 2, m: 3, k: 4}
          - {a: 3, m: 2, k: 3}
          - {a: 3, m: 4, k: 5}
        let:
          C: 2 * k * m - m^2
        prompt: |
          Find the circulation of $\mathbf{F} = \langle y^2, @{k}x^2 \rangle$ counterclockwise around the triangle with corners $(0, 0)$, $(@{a}, 0)$ and $(@{a}, @{m * a})$.
        figures:
          - alt: A right triangle is traced counterclockwise, along the x-axis to @{a}, up to height @{m * a}, and back to the origin.
            plot: |
              x -0.5..@{a + 2} "x" ticks=@{a}
              y -1..@{m * a + 1} "y" ticks=@{m * a}
              axes height=130 nogrid
              line 0,0 @{a},0 blue midarrow
              line @{a},0 @{a},@{m * a} blue midarrow
              line @{a},@{m * a} 0,0 blue midarrow
        number:
          answer: C * a^3 / 3
          slips:
            - value: -C * a^3 / 3
              why: That integrates $P_y - Q_x$, which gives the clockwise circulation.
            - value: (2 * k * m + m^2) * a^3 / 3
              why: That adds the two cross partials. Green's theorem subtracts $P_y$.
        verify: 'near(answer, integrate(f(v) = k*a^2, 0, m*a) - integrate(g(u) = (m*u)^2 + k*u^2*m, 0, a))'
        steps:
          - title: Trade the three sides for the interior
            text: |
              The path is closed and counterclockwise, and the field is smooth, so Green's theorem applies.
              $$Q_x - P_y = @{2 * k}x - 2y$$
          - title: Integrate up a vertical strip
            text: |
              The strip ends on the slanted side $y = @{m}x$.
              $$\Big[@{2 * k}xy - y^2\Big]_{y=0}^{y=@{m}x} = @{C}x^2$$
          - title: Sweep across the triangle
            text: |
              The strips run from $x = 0$ to $x = @{a}$.
              $$@{C} \times \frac{@{a}^3}{3} = @{C * a^3 / 3}$$
        takeaway: Green's theorem replaces one line integral for each side by a single double integral.
      - id: clockwise-around-circle
        title: A fierce field around a circle
        skill: 6
        kind: chain
        variants:
          - {a: 3, R: 2, k: 4}
          - {a: 4, R: 3, k: 3}
          - {a: 5, R: 2, k: 7}
        prompt: |
          What is the circulation of this field once **clockwise** around the circle $(x - @{a})^2 + y^2 = @{R^2}$?
          $$\langle e^{\sin x} + @{k}y,\ x^2 + \cos(y^2) \rangle$$
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: (k - 2 * a) * R^2}
          wrong:
            - value: (2 * a - k) * R^2
              why: That is the counterclockwise circulation.
            - value: k * R^2
              why: That drops the integral of $2x$ by symmetry, but the disk is not centered on the $y$-axis.
            - value: '0'
              why: A closed path guarantees zero only for a conservative field, and here $Q_x \ne P_y$.
        verify: 'abs(answer*pi - sumOf(s(j) = (exp(sin(a + R*cos(j*pi/200))) + k*R*sin(j*pi/200))*R*sin(j*pi/200) - ((a + R*cos(j*pi/200))^2 + cos((R*sin(j*pi/200))^2))*R*cos(j*pi/200), 1, 400)*pi/200) < 1e-3'
        steps:
          - title: See what survives in the cross partials
            text: |
              The awkward term of $P$ has no $y$, and that of $Q$ has no $x$. Both drop out of Green's theorem.
              $$Q_x - P_y = 2x - @{k}$$
          - title: Integrate over the disk
            text: |
              By symmetry about the center, the average of $x$ is @{a}. Multiply the integrand's average by the area.
              $$(@{2 * a} - @{k}) \cdot @{R^2}\pi = @{(2 * a - k) * R^2}\pi$$
          - title: Account for the direction
            text: |
              The theorem gives the counterclockwise value, so the clockwise circulation is $@{(k - 2 * a) * R^2}\pi$.
        takeaway: The integral of a linear function over a disk is its value at the center times the area.
      - id: nearly-conservative-field
        title: Work over an arch
        skill: 5
        kind: chain
        variants:
          - {R: 2, k: 3}
          - {R: 3, k: 2}
          - {R: 2, k: 5}
        let:
          W: k * pi * R^2 / 2 - 2 * R^3
        prompt: |
          Find the work done by this field along the upper half of the circle $x^2 + y^2 = @{R^2}$, from $(@{R}, 0)$ to $(-@{R}, 0)$.
          $$\mathbf{F} = \langle 3x^2e^y,\ x^3e^y + @{k}x \rangle$$
        number:
          answer: W
          decimals: 2
          slips:
            - value: -2 * R^3
              why: That treats the whole field as conservative, but the term $@{k}x$ makes $Q_x \ne P_y$.
            - value: k * pi * R^2 / 2
              why: That is the circulation around the whole half disk. This path is not closed.
        verify: 'near(answer, integrate(f(t) = -3*(R*cos(t))^2*exp(R*sin(t))*R*sin(t) + ((R*cos(t))^3*exp(R*sin(t)) + k*R*cos(t))*R*cos(t), 0, pi), 1e-5)'
        steps:
          - title: Look for a gradient within the field
            text: |
              The exponential terms are the partials of $f = x^3e^y$.
              $$\mathbf{F} = \nabla f + \langle 0, @{k}x \rangle$$
          - title: Use the endpoints for that part
            text: |
              Both ends have $y = 0$, so the change in $f$ is
              $$(-@{R})^3 - @{R}^3 = @{-2 * R^3}$$
          - title: Follow the path for the remainder
            text: |
              With $x = @{R}\cos t$ and $dy = @{R}\cos t\,dt$, the integral of $@{k}x\,dy$ is
              $$\int_0^{\pi} @{k * R^2}\cos^2 t\,dt = @{k * R^2 / 2}\pi$$
              The total is $@{k * R^2 / 2}\pi - @{2 * R^3} \approx @{fix(W, 2)}$.
        takeaway: Even when a field is not conservative, a potential can take care of its hardest terms.
      - id: loop-around-two-holes
        title: A loop around two bad points
        skill: 6
        kind: chain
        variants:
          - {R: 5, k: 2, p: 7, q: 4}
          - {R: 4, k: 3, p: 5, q: 8}
          - {R: 6, k: 2, p: 9, q: 3}
        let:
          D: k * (R^2 - 2)
        prompt: |
          A field $\langle P, Q \rangle$ is smooth except at $(-2, 0)$ and $(2, 0)$, and elsewhere $Q_x - P_y = @{k}$. Its circulation is $@{p}\pi$ **counterclockwise** around the unit circle centered at $(-2, 0)$, and $@{q}\pi$ **clockwise** around the one centered at $(2, 0)$. What is it counterclockwise around $x^2 + y^2 = @{R^2}$?
        figures:
          - alt: A large counterclockwise circle surrounds two small circles. The left one runs counterclockwise and the right one clockwise.
            plot: |
              x @{-1.75 * R}..@{1.75 * R} hidden
              y @{-R - 0.25}..@{R + 0.25} hidden
              axes equal nogrid
              param @{R}*cos(t), @{R}*sin(t) blue midarrow
              param -2 + cos(t), sin(t) orange midarrow
              param 2 + cos(t), -sin(t) orange midarrow
              point -2,0 open
              point 2,0 open
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: D + p - q}
          wrong:
            - value: D + p + q
              why: That uses the clockwise value as though it were counterclockwise.
            - value: k * R^2
              why: That applies Green's theorem to the whole disk, where the field is not smooth.
            - value: k * R^2 + p - q
              why: That integrates over the whole disk, without removing the two small disks.
        verify: 'near((answer - p + q)*pi, k*(integrate(f(u) = 2*sqrt(R^2 - u^2), -R, R) - 2*integrate(g(u) = 2*sqrt(1 - u^2), -1, 1)), 1e-4)'
        steps:
          - title: Choose a region on which the field is smooth
            text: |
              Remove both unit disks from the large one. The double integral over what remains is
              $$@{k}(@{R^2}\pi - 2\pi) = @{D}\pi$$
          - title: Walk its whole boundary
            text: |
              Keeping the region on the left means going clockwise around both holes. That gives $-@{p}\pi$ for the left hole and $@{q}\pi$ for the right. With $W$ for the outer circulation,
              $$W - @{p}\pi + @{q}\pi = @{D}\pi$$
          - title: Solve for the outer loop
            text: |
              It collects the spin of the region and the counterclockwise circulation of each hole.
              $$W = (@{D} + @{p} - @{q})\pi = @{D + p - q}\pi$$
        takeaway: Each hole adds its own counterclockwise circulation to that of any loop that goes around it once.
      - id: best-closed-curve
        title: The loop with the most circulation
        skill: 6
        kind: chain
        variants:
          - {R: 2}
          - {R: 3}
          - {R: 4}
        let:
          k: 3 * R^2
        prompt: |
          Among all simple closed curves traced once counterclockwise, what is the greatest circulation of this field?
          $$\mathbf{F} = \langle y^3,\ @{k}x - x^3 \rangle$$
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: 3 * R^4 / 2}
          wrong:
            - value: 3 * R^4
              why: That multiplies the best region's area by @{k}, which is the integrand only at the center.
            - value: 4 * R^3
              why: That integrates over the best region without the factor $r$ in $dA$.
            - value: Infinity
              text: There is no greatest value
              why: Enlarging a loop helps only while $Q_x - P_y$ is positive, and far out it is negative.
        verify: 'W(s) = sumOf(f(j) = -(s*sin(j*pi/8))^4 + 3*R^2*(s*cos(j*pi/8))^2 - (s*cos(j*pi/8))^4, 1, 16)/8; abs(answer - W(argmax(W, 0, 9))) < 1e-3'
        steps:
          - title: Turn the choice of a curve into the choice of a region
            text: |
              By Green's theorem, the circulation is the integral over the enclosed region of
              $$Q_x - P_y = @{k} - 3x^2 - 3y^2$$
          - title: Decide which points are worth enclosing
            text: |
              The integral is greatest if we include every point where this is positive and none where it is negative. That region is the disk $x^2 + y^2 \le @{R^2}$.
          - title: Integrate over that disk
            text: |
              In polar coordinates,
              $$2\pi\int_0^{@{R}} (@{k} - 3r^2)\,r\,dr = @{pifrac(3 * R^4, 2)}$$
        takeaway: To maximize an integral over a region of your choice, take exactly the points where the integrand is positive.
