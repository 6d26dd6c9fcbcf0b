skills:
  - Find slopes and horizontal or vertical tangents on a parametric curve
  - Find the second derivative and concavity of a parametric curve
  - Find the length of a parametric curve
  - Get velocity, acceleration and speed from a position vector
  - Get position from velocity and a known point
  - Tell displacement from distance traveled in the plane
lessons:
  - id: slopes-and-concavity
    title: Slopes and Concavity
    cards:
      - title: Slope is a ratio of rates
        text: |
          On a parametric curve, $x$ and $y$ both depend on $t$. The slope compares how fast they change.
          $$\frac{dy}{dx} = \frac{dy/dt}{dx/dt}$$
          The tangent is **horizontal** where only $dy/dt$ is zero, and **vertical** where only $dx/dt$ is zero.

          For $x = t^2$ and $y = t^3$, the slope is $3t^2/(2t) = 3t/2$. To use this at the point $(4, -8)$, first find the value of $t$ that gives **both** coordinates. That is $t = -2$, so the slope is $-3$.
      - title: Divide by dx/dt every time
        text: |
          The second derivative is how fast the slope changes per unit of $x$. Differentiating the slope with respect to $t$ gives its change per unit of $t$, so divide by $dx/dt$ again.
          $$\frac{d^2y}{dx^2} = \frac{\frac{d}{dt}\left(\frac{dy}{dx}\right)}{dx/dt}$$
          For $x = t^2$ and $y = t^3$, the slope $3t/2$ has derivative $3/2$. Dividing by $2t$ gives $3/(4t)$, so the curve is concave up for $t > 0$ and concave down for $t < 0$.
    problems:
      - id: tangents-at-four-times
        title: Tangents at four moments
        skill: 1
        variants:
          - {a: 2, b: 4}
          - {a: 3, b: 6}
        prompt: |
          A curve is given by $x = t^3 - @{3 * a^2}t$ and $y = t^2 - @{2 * b}t$. Match each value of $t$ to the tangent line there.
        match:
          - left: $t = 1$
            right: Positive slope
            why: Both coordinates are decreasing, and the ratio of two negative rates is positive.
          - left: $t = @{a}$
            right: Vertical
            why: Here $dx/dt$ is zero while $y$ is still changing.
          - left: $t = @{a + 1}$
            right: Negative slope
            why: Here $x$ is increasing while $y$ is decreasing.
          - left: $t = @{b}$
            right: Horizontal
            why: Here $dy/dt$ is zero while $x$ is still changing.
        steps:
          - title: Differentiate and factor each coordinate
            text: |
              The slope is the ratio of the two rates.
              $$\frac{dy}{dx} = \frac{2(t - @{b})}{3(t - @{a})(t + @{a})}$$
          - title: Find where just one rate is zero
            text: |
              At $t = @{b}$ only the top is zero, so the tangent is horizontal. At $t = @{a}$ only the bottom is zero, so it is vertical.
          - title: Check the signs at the other two values
            text: |
              The top is negative at both. The bottom is negative at $t = 1$, which makes the slope positive, and positive at $t = @{a + 1}$, which makes it negative.
        takeaway: A point moving down and to the left is on a part of the curve with positive slope.
      - id: tangent-at-given-point
        title: A tangent line at a given point
        skill: 1
        kind: chain
        variants:
          - {c: 1, q: 4}
          - {c: -3, q: -4}
          - {c: 2, q: 8}
        let:
          X: 4 + c
          Y: -8 - 2 * q + 3
          m: (12 + q) / -4
        prompt: |
          A curve is given by $x = t^2 @{signed(c)}$ and $y = @{poly([1, 0, q, 3], "t")}$ for $t \le 1$. Which is its tangent line at the point $(@{X}, @{Y})$?
        choice:
          show: '$y @{signed(-Y)} = @{frac(it)}(x - @{X})$'
          right: {value: m}
          wrong:
            - value: -m
              why: That uses $t = 2$, which gives the right $x$ but is not in the curve's domain.
            - value: 1 / m
              why: That divides $dx/dt$ by $dy/dt$, which is run over rise.
            - value: 12 + q
              why: That is $dy/dt$. It has to be divided by $dx/dt$ to give a slope.
        verify: 'near(answer, slope(f(s) = -(s - c)^1.5 - q*sqrt(s - c), 4 + c), 1e-4)'
        steps:
          - title: Find the parameter value at the point
            text: |
              The $x$-coordinate gives $t^2 = 4$, and only $t = -2$ is allowed. It does give the right height:
              $$(-2)^3 @{signed(q)}(-2) + 3 = @{Y}$$
          - title: Divide the two rates there
            text: |
              We have $dy/dt = @{poly([3, 0, q], "t")}$ and $dx/dt = 2t$.
              $$\frac{dy}{dx} = \frac{3(-2)^2 @{signed(q)}}{2(-2)} = @{m}$$
          - title: Write the line through the point
            text: |
              The line's equation uses the coordinates, not the value of $t$.
              $$y @{signed(-Y)} = @{m}(x - @{X})$$
        takeaway: A parametric slope is a function of $t$, so convert a given point to its parameter value first.
      - id: second-derivative-formula
        title: A second derivative in terms of t
        skill: 2
        variants:
          - {k: 2, n: 6}
          - {k: 2, n: 8}
          - {k: 3, n: 6}
        prompt: |
          If $x = @{k}\ln t$ and $y = t^@{n}$ for $t > 0$, what is $\dfrac{d^2y}{dx^2}$?
        choice:
          show: '$@{frac(it[1])}t^@{it[2]}$'
          right: {value: '[n^2/k^2, n]'}
          wrong:
            - value: '[n^2/k, n - 1]'
              why: That differentiates the slope with respect to $t$ and stops. It must be divided by $dx/dt$.
            - value: '[-n*(n - 1)/k, n]'
              why: That divides $d^2y/dt^2$ by $d^2x/dt^2$. Only first derivatives combine that way.
            - value: '[n^2, n - 2]'
              why: That multiplies the slope's derivative by $dx/dt$ in place of dividing.
        verify: 'near(answer[1]*1.2^answer[2], slope(f(s) = exp(n*s/k), k*log(1.2), 2), 1e-4)'
        steps:
          - title: Find the slope as a function of t
            text: |
              Dividing by $dx/dt = @{k}/t$ raises the power of $t$ again.
              $$\frac{dy}{dx} = \frac{@{n}t^@{n - 1}}{@{k}/t} = @{n / k}t^@{n}$$
          - title: Find how fast the slope changes with t
            text: |
              This is a change in slope per unit of $t$, not yet per unit of $x$.
              $$\frac{d}{dt}\left(@{n / k}t^@{n}\right) = @{n^2 / k}t^@{n - 1}$$
          - title: Convert to a rate with respect to x
            text: |
              Divide by $dx/dt$ once more.
              $$\frac{d^2y}{dx^2} = \frac{@{n^2 / k}t^@{n - 1}}{@{k}/t} = @{n^2 / k^2}t^@{n}$$
        takeaway: Each derivative with respect to $x$ is a derivative with respect to $t$ followed by a division by $dx/dt$.
      - id: second-derivative-from-rates
        title: A second derivative from four rates
        skill: 2
        kind: chain
        variants:
          - {p: 2, q: 6, r: 3, s: 5}
          - {p: -2, q: 4, r: 1, s: 6}
          - {p: 2, q: -3, r: 4, s: 8}
        let:
          W: (s * p - q * r) / p^2
        prompt: |
          A curve is given by $x = f(t)$ and $y = g(t)$. The table shows their derivatives at $t = 1$.

          | Function | First | Second |
          |---|---|---|
          | $f$ | $@{p}$ | $@{r}$ |
          | $g$ | $@{q}$ | $@{s}$ |

          Find $\dfrac{d^2y}{dx^2}$ at $t = 1$.
        number:
          answer: W / p
          slips:
            - value: W
              why: That is the slope's rate of change with respect to $t$. Divide it by $f'(1)$.
            - value: s / r
              why: That is $g''/f''$, but the derivative of a quotient is not the quotient of the derivatives.
        verify: 'T(u) = (-p + sign(p)*sqrt(p^2 + 2*r*u))/r; Y(u) = q*T(u) + s*T(u)^2/2; near(answer, (Y(0.001) - 2*Y(0) + Y(-0.001))/1e-6, 1e-3)'
        steps:
          - title: Write the slope before using any numbers
            text: |
              The slope is $g'(t)/f'(t)$. Both parts change with $t$, so its derivative needs the quotient rule.
              $$\frac{d}{dt}\left(\frac{g'}{f'}\right) = \frac{g''f' - g'f''}{(f')^2}$$
          - title: Evaluate that rate from the table
            text: |
              At $t = 1$, the slope changes per unit of $t$ by
              $$\frac{(@{s})(@{p}) - (@{q})(@{r})}{@{p}^2} = @{W}$$
          - title: Change to a rate per unit of x
            text: |
              Divide by $dx/dt = @{p}$.
              $$\frac{d^2y}{dx^2} = \frac{@{W}}{@{p}} = @{W / p}$$
        takeaway: The second derivative of a parametric curve depends on both first derivatives as well as both second ones.
      - id: slopes-at-crossing
        title: Where a curve crosses itself
        skill: 1
        kind: chain
        variants:
          - {r: 2, k: 3}
          - {r: 3, k: 2}
          - {r: 4, k: 3}
        prompt: |
          The curve $x = @{k}t^2$, $y = t^3 - @{r^2}t$ crosses itself at exactly one point. What are the slopes of its two tangent lines there?
        choice:
          show: '$\pm @{frac(it)}$'
          right: {value: r / k}
          wrong:
            - value: k / r
              why: That divides $dx/dt$ by $dy/dt$, which turns the slope upside down.
            - value: 3 * r / (2 * k)
              why: That drops the $-@{r^2}$ from $dy/dt$, as if $@{r^2}t$ were a constant.
            - value: 2 * r / k
              why: That differentiates $@{k}t^2$ as $@{k}t$, without bringing down the 2.
        verify: 'T = root(g(t) = t^3 - r^2*t, 0.5, 9); near(answer, slope(f(s) = (s/k)^1.5 - r^2*sqrt(s/k), k*T^2), 1e-4)'
        steps:
          - title: Find two values of t that give one point
            text: |
              Equal $x$-coordinates need opposite values, $t$ and $-t$. Those give opposite heights, which agree only if $y = 0$.
              $$t(t^2 - @{r^2}) = 0$$
              The two different values are $t = @{r}$ and $t = -@{r}$.
            figures:
              - alt: The curve makes a loop from the origin and crosses itself on the x-axis at x = @{k * r^2}.
                plot: |
                  x -2..@{1.5 * k * r^2} "x"
                  y @{-0.75 * r^3}..@{0.75 * r^3} "y"
                  axes height=140
                  param @{k}*t^2, t^3 - @{r^2}*t on=@{-1.25 * r}..@{1.25 * r}
                  point @{k * r^2},0
          - title: Write the slope in terms of t
            text: |
              Divide the rate of $y$ by the rate of $x$.
              $$\frac{dy}{dx} = \frac{3t^2 - @{r^2}}{@{2 * k}t}$$
          - title: Evaluate it on each pass
            text: |
              The top is @{2 * r^2} both times, and the bottom changes sign.
              $$\pm\frac{@{2 * r^2}}{@{2 * k * r}} = \pm @{frac(r, k)}$$
        takeaway: A parametric curve can pass through one point twice, with a separate slope for each value of $t$.
      - id: concave-up-parameter-values
        title: Where a parametric curve is concave up
        skill: 2
        kind: chain
        variants:
          - {a: 1}
          - {a: 2}
          - {a: 3}
        prompt: |
          For which values of $t$ is the curve $x = t^2 - @{2 * a}t$, $y = 2t^3$ concave up?
        choice:
          right: {value: '"(x > 0 and x < a) or x > 2*a"', text: '$0 < t < @{a}$ or $t > @{2 * a}$'}
          wrong:
            - value: '"x < 0 or x > 2*a"'
              text: $t < 0$ or $t > @{2 * a}$
              why: That is where the slope increases with $t$. For $t < @{a}$ the point moves left, which reverses the conclusion.
            - value: '"x > 0"'
              text: $0 < t < @{a}$ or $t > @{a}$
              why: That uses the sign of $d^2y/dt^2$, which describes the motion and not the shape of the path.
            - value: '"x < 0 or (x > a and x < 2*a)"'
              text: $t < 0$ or $@{a} < t < @{2 * a}$
              why: That reverses the subtraction in the quotient rule. The curve is concave down there.
        verify: 'X(t) = t^2 - 2*a*t; S(u, w) = (2*w^3 - 2*u^3)/(X(w) - X(u)); up(t) = (S(t, t + 0.01) - S(t - 0.01, t))/(X(t + 0.01) - X(t - 0.01)) > 0; countOf(ok(j) = at(answer, j + 0.5) == up(j + 0.5), -2, 8) == 11'
        steps:
          - title: Find the slope
            text: |
              Here $dx/dt = 2(t - @{a})$ and $dy/dt = 6t^2$.
              $$\frac{dy}{dx} = \frac{3t^2}{t - @{a}}$$
          - title: Differentiate the slope in t
            text: |
              The quotient rule gives
              $$\frac{6t(t - @{a}) - 3t^2}{(t - @{a})^2} = \frac{3t(t - @{2 * a})}{(t - @{a})^2}$$
          - title: Divide by the rate of x
            text: |
              This makes the power underneath odd, so it can change sign.
              $$\frac{d^2y}{dx^2} = \frac{3t(t - @{2 * a})}{2(t - @{a})^3}$$
          - title: Make a sign chart
            text: |
              The expression is positive for $t > @{2 * a}$ and switches sign at @{2 * a}, at @{a} and at 0. So it is also positive for $0 < t < @{a}$.
        takeaway: Concavity can change at a vertical tangent, because $dx/dt$ changes sign there.
  - id: speed-and-length
    title: Velocity, Speed and Length
    cards:
      - title: Differentiate each component
        text: |
          A particle at $\langle x(t), y(t) \rangle$ has velocity $\langle x', y' \rangle$ and acceleration $\langle x'', y'' \rangle$. Its **speed** is the length of the velocity vector.
          $$\text{speed} = \sqrt{(x')^2 + (y')^2}$$
          For the position $\langle 3t, t^2 \rangle$, the velocity is $\langle 3, 2t \rangle$ and the acceleration is $\langle 0, 2 \rangle$. At $t = 2$ the speed is $\sqrt{9 + 16} = 5$. To find a least or greatest speed, work with its square.
      - title: Length is the integral of speed
        text: |
          If a curve is traced once as $t$ runs from $a$ to $b$, its length is
          $$L = \int_a^b \sqrt{(x')^2 + (y')^2}\,dt$$
          Simplify under the root before integrating. Look for a perfect square, a common factor, or $\sin^2 t + \cos^2 t$.

          For $x = 4\cos t$ and $y = 4\sin t$, the sum of squares is $16\sin^2 t + 16\cos^2 t = 16$. The speed is 4, so the length for $0 \le t \le \pi$ is $4\pi$.
    problems:
      - id: speed-at-a-moment
        title: Speed from a position vector
        skill: 4
        variants:
          - {a: 5, b: 4}
          - {a: 8, b: 5}
          - {a: 8, b: 2}
        prompt: |
          A particle's position at time $t$ is
          $$\begin{aligned} x(t) &= @{a}\ln(t^2 + 1) \\ y(t) &= @{b}e^{3 - 3t} \end{aligned}$$
          Find its speed at $t = 1$.
        number:
          answer: sqrt(a^2 + 9 * b^2)
          slips:
            - value: a + 3 * b
              why: That adds the sizes of the two components. They are perpendicular, so they combine like legs of a right triangle.
            - value: sqrt(a^2 + b^2)
              why: That omits the inner derivative $-3$ from $y'(t)$.
        verify: 'X(t) = a*log(t^2 + 1); Y(t) = b*exp(3 - 3*t); near(answer, hypot(X(1.0001) - X(0.9999), Y(1.0001) - Y(0.9999))/0.0002, 1e-4)'
        steps:
          - title: Differentiate each coordinate
            text: |
              Both need the chain rule.
              $$\begin{aligned} x'(t) &= \frac{@{2 * a}t}{t^2 + 1} \\ y'(t) &= -@{3 * b}e^{3 - 3t} \end{aligned}$$
          - title: Evaluate the velocity
            text: |
              At $t = 1$ the denominator is 2 and the exponent is 0, so the velocity is $@{vec([a, -3 * b])}$.
          - title: Find the vector's length
            text: |
              Squaring removes the sign, as it should for a speed.
              $$\sqrt{@{a}^2 + (-@{3 * b})^2} = @{sqrt(a^2 + 9 * b^2)}$$
        takeaway: Speed is the hypotenuse of the two velocity components.
      - id: acceleration-vector
        title: An acceleration vector
        skill: 4
        variants:
          - {k: 3, a: 2, w: 4}
          - {k: 4, a: 5, w: 2}
          - {k: 5, a: 4, w: 3}
        prompt: |
          A particle has the position vector $\langle te^{@{k}t},\ @{a}\cos(@{w}t) \rangle$. What is its acceleration vector at $t = 0$?
        choice:
          show: '$@{vec(it)}$'
          right: {value: '[2*k, -a*w^2]'}
          wrong:
            - value: '[1, 0]'
              why: That is the velocity at $t = 0$. Acceleration takes a second derivative.
            - value: '[k, -a*w^2]'
              why: That skips the product rule on $@{k}te^{@{k}t}$, which loses one of two equal terms.
            - value: '[2*k, -a*w]'
              why: That brings out the inner factor @{w} only once. Each differentiation produces it.
        verify: 'near(answer[1], slope(f(t) = t*exp(k*t), 0, 2), 1e-3) and near(answer[2], slope(g(t) = a*cos(w*t), 0, 2), 1e-3)'
        steps:
          - title: Find the velocity for every t
            text: |
              The first component is a product, and the second is a composite.
              $$\begin{aligned} x'(t) &= e^{@{k}t} + @{k}te^{@{k}t} \\ y'(t) &= -@{a * w}\sin(@{w}t) \end{aligned}$$
          - title: Differentiate again
            text: |
              Each term of $x'$ contributes $@{k}e^{@{k}t}$.
              $$\begin{aligned} x''(t) &= @{2 * k}e^{@{k}t} + @{k^2}te^{@{k}t} \\ y''(t) &= -@{a * w^2}\cos(@{w}t) \end{aligned}$$
          - title: Evaluate at the given time
            text: |
              With $e^0 = 1$ and $\cos 0 = 1$, the acceleration is $@{vec([2 * k, -a * w^2])}$.
        takeaway: Differentiate each component twice before putting in the time.
      - id: length-integral-between-points
        title: A length integral between two points
        skill: 3
        variants:
          - {a: 3, b: 2}
          - {a: 2, b: 3}
          - {a: 5, b: 2}
        prompt: |
          Which integral gives the length of the curve $x = t^3$, $y = @{a}t^2$ from the point $(1, @{a})$ to the point $(@{b^3}, @{a * b^2})$?
        choice:
          right: {value: '[b, 0, 9, 4, 4*a^2, 2]', text: '$\int_1^{@{b}} \sqrt{9t^4 + @{4 * a^2}t^2}\,dt$'}
          wrong:
            - value: '[b^3, 0, 9, 4, 4*a^2, 2]'
              text: $\int_1^{@{b^3}} \sqrt{9t^4 + @{4 * a^2}t^2}\,dt$
              why: That uses the $x$-coordinates as limits in an integral with respect to $t$.
            - value: '[b, 0, 1, 6, a^2, 4]'
              text: $\int_1^{@{b}} \sqrt{t^6 + @{a^2}t^4}\,dt$
              why: That squares the coordinates, which gives the distance from the origin in place of the speed.
            - value: '[b, 1, 0, 0, 4*a^2, 2]'
              text: $\int_1^{@{b}} \sqrt{1 + @{4 * a^2}t^2}\,dt$
              why: That borrows the 1 from the formula for a function's graph. It is right only when $dx/dt = 1$.
        verify: 'near(integrate(f(t) = sqrt(answer[2] + answer[3]*t^answer[4] + answer[5]*t^answer[6]), 1, answer[1]), integrate(g(s) = sqrt(1 + (2*a/3*s^(-1/3))^2), 1, b^3))'
        steps:
          - title: Turn the endpoints into values of t
            text: |
              The integral is with respect to $t$. From $t^3 = 1$ and $t^3 = @{b^3}$, the limits are $t = 1$ and $t = @{b}$.
          - title: Square the two rates
            text: |
              In a short time $dt$, the point moves $3t^2\,dt$ across and $@{2 * a}t\,dt$ up.
              $$(3t^2)^2 + (@{2 * a}t)^2 = 9t^4 + @{4 * a^2}t^2$$
          - title: Integrate the speed
            text: |
              The root of that sum is the length covered per unit of $t$.
              $$\int_1^{@{b}} \sqrt{9t^4 + @{4 * a^2}t^2}\,dt$$
        takeaway: The limits of a parametric length integral are parameter values, never coordinates.
      - id: polynomial-curve-length
        title: The exact length of a cubic curve
        skill: 3
        kind: chain
        variants:
          - {k: 1, T: 2}
          - {k: 2, T: 3}
          - {k: 3, T: 2}
        prompt: |
          What is the length of the curve $x = t^3 - @{3 * k^2}t$, $y = @{3 * k}t^2$ for $0 \le t \le @{T}$?
        choice:
          show: '$@{it}$'
          right: {value: T^3 + 3 * k^2 * T}
          wrong:
            - value: 3 * T^2 + 3 * k^2
              why: That is the speed at $t = @{T}$. Length is the integral of the speed.
            - value: hypot(T^3 - 3 * k^2 * T, 3 * k * T^2)
              text: $@{surd((T^3 - 3 * k^2 * T)^2 + (3 * k * T^2)^2)}$
              why: That is the straight distance between the endpoints, which is shorter than the curve.
            - value: T * (3 * T^2 + 3 * k^2)
              why: That multiplies the final speed by the time, though the speed is lower before then.
        verify: 'X(t) = t^3 - 3*k^2*t; Y(t) = 3*k*t^2; w = T/400; near(answer, sumOf(s(j) = hypot(X(j*w) - X((j - 1)*w), Y(j*w) - Y((j - 1)*w)), 1, 400), 1e-4)'
        steps:
          - title: Square the two derivatives
            text: |
              They are $x' = 3t^2 - @{3 * k^2}$ and $y' = @{6 * k}t$.
              $$\begin{aligned} (x')^2 &= 9t^4 - @{18 * k^2}t^2 + @{9 * k^4} \\ (y')^2 &= @{36 * k^2}t^2 \end{aligned}$$
          - title: Add them and factor
            text: |
              The sum differs from $(x')^2$ only in the sign of its middle term, so it is a square too.
              $$\begin{aligned} &9t^4 + @{18 * k^2}t^2 + @{9 * k^4} \\ &= (3t^2 + @{3 * k^2})^2 \end{aligned}$$
          - title: Integrate the root
            text: |
              The speed is $3t^2 + @{3 * k^2}$, which is always positive.
              $$L = \Big[t^3 + @{3 * k^2}t\Big]_0^{@{T}} = @{T^3 + 3 * k^2 * T}$$
        takeaway: Expand and collect under the root, because the sum of two squares may be a single square.
      - id: least-speed
        title: A particle's least speed
        skill: 4
        kind: chain
        variants:
          - {p: 10}
          - {p: 15}
          - {p: 20}
        let:
          T: p / 10
        prompt: |
          For $t \ge 0$, a particle has position $\langle t^2 - @{p}t,\ 2t^2 + 1 \rangle$. What is its least speed?
        choice:
          show: '$@{surd(round(it^2, 6))}$'
          right: {value: sqrt(4 * p^2 / 5)}
          wrong:
            - value: 2 * p
              why: That is the speed when $dx/dt = 0$. The vertical component is large by then.
            - value: p
              why: That is the speed at $t = 0$, when $dy/dt = 0$. The particle slows down for a while after that.
            - value: '0'
              text: $0$
              why: Each component of the velocity is zero at some time, but not at the same time.
        verify: 'S(t) = hypot(2*t - p, 4*t); near(answer, S(argmin(S, 0, 20)), 1e-5)'
        steps:
          - title: Write the squared speed
            text: |
              The velocity is $\langle 2t - @{p}, 4t \rangle$. The speed is least when its square $S$ is least.
              $$\begin{aligned} S &= (2t - @{p})^2 + (4t)^2 \\ &= 20t^2 - @{4 * p}t + @{p^2} \end{aligned}$$
          - title: Find when it is least
            text: |
              The derivative $40t - @{4 * p}$ changes from negative to positive at $t = @{T}$.
          - title: Evaluate the speed at that time
            text: |
              The velocity is then $@{vec([2 * T - p, 4 * T])}$.
              $$\sqrt{@{(2 * T - p)^2} + @{16 * T^2}} = @{surd(4 * p^2 / 5)}$$
        takeaway: The least speed need not come when a velocity component is zero, so minimize the sum of their squares.
      - id: endless-spiral-length
        title: The length of an endless spiral
        skill: 3
        kind: chain
        variants:
          - {k: 2}
          - {k: 3}
          - {k: 4}
        prompt: |
          A path spirals in toward the origin:
          $$\begin{aligned} x &= e^{-t}\cos(@{k}t) \\ y &= e^{-t}\sin(@{k}t) \end{aligned}$$
          What is its total length for $t \ge 0$?
        choice:
          show: '$@{it}$'
          right: {value: sqrt(1 + k^2), text: '$\sqrt{@{1 + k^2}}$'}
          wrong:
            - value: k
              why: That differentiates only the sine and cosine, so it counts the circling but not the inward motion.
            - value: sqrt(2)
              text: $\sqrt{2}$
              why: That omits the inner derivative @{k} from the sine and cosine.
            - value: Infinity
              text: It is infinite
              why: The path makes infinitely many turns, but they shrink quickly enough to have a finite total.
        verify: 'X(t) = exp(-t)*cos(k*t); Y(t) = exp(-t)*sin(k*t); abs(answer - sumOf(s(j) = hypot(X(j/100) - X((j - 1)/100), Y(j/100) - Y((j - 1)/100)), 1, 1200)) < 0.005'
        steps:
          - title: Differentiate with the product rule
            text: |
              Write $c = \cos(@{k}t)$ and $s = \sin(@{k}t)$ to keep the lines short.
              $$\begin{aligned} x' &= -e^{-t}(c + @{k}s) \\ y' &= e^{-t}(@{k}c - s) \end{aligned}$$
          - title: Simplify the speed
            text: |
              When the squares are added, the cross terms $@{2 * k}cs$ and $-@{2 * k}cs$ cancel.
              $$\begin{aligned} &(c + @{k}s)^2 + (@{k}c - s)^2 \\ &= @{1 + k^2}(c^2 + s^2) = @{1 + k^2} \end{aligned}$$
              So the speed is $\sqrt{@{1 + k^2}}\,e^{-t}$.
          - title: Integrate over all time
            text: |
              The length up to $t = b$ is $\sqrt{@{1 + k^2}}\,(1 - e^{-b})$. As $b \to \infty$, this approaches $\sqrt{@{1 + k^2}}$.
        takeaway: With a sine in one coordinate and a cosine in the other, expect cross terms to cancel in the speed.
  - id: position-and-distance
    title: Position and Distance
    cards:
      - title: Each coordinate accumulates separately
        text: |
          The integral of a velocity component is the change in that coordinate. Add it to a known value.
          $$x(b) = x(a) + \int_a^b x'(t)\,dt$$
          The same holds for $y$, and for getting velocity from acceleration.

          A particle with velocity $\langle 2t, 5 \rangle$ is at $(4, 0)$ when $t = 1$. By $t = 3$, $x$ has changed by $9 - 1 = 8$ and $y$ by 10, so it is at $(12, 10)$. To go back in time, subtract the changes.
      - title: Displacement and distance
        text: |
          **Displacement** is the vector from start to finish, $\langle \Delta x, \Delta y \rangle$. To find its length, integrate each component **first** and combine them afterward.

          **Distance traveled** follows the path. Combine the components into a speed first, and integrate that.

          After half a lap of a circle of radius 2, the displacement has length 4 and the distance is $2\pi$. The two agree only for straight motion that never reverses.
        figures:
          - alt: A semicircular path of length 2π runs from start to finish. A straight arrow of length 4 joins the same two points.
            diagram: |
              height 120
              arc 0,0 2 0..180 blue midarrow
              arrow 2,0 -2,0 "4" orange mid above
              text 0,2.35 "2π"
              point 2,0 "start" below
              point -2,0 "finish" below
    problems:
      - id: meanings-of-motion-integrals
        title: Four measures of a curved trip
        skill: 6
        variants:
          - {T: 4}
          - {T: 6}
        prompt: |
          A particle moves in the plane for $0 \le t \le @{T}$. With every integral taken over that interval, let
          $$\begin{aligned} A &= \textstyle\int x'(t)\,dt \\ B &= \textstyle\int y'(t)\,dt \\ C &= \textstyle\int \sqrt{(x')^2 + (y')^2}\,dt \end{aligned}$$
          Match each quantity to its expression.
        match:
          - left: Distance traveled
            right: $C$
            why: It integrates the speed, so every part of the path counts.
          - left: Distance from start to finish
            right: $\sqrt{A^2 + B^2}$
            why: This is the length of the displacement vector.
          - left: Average speed
            right: $C/@{T}$
            why: It shares the length of the whole path over the time.
          - left: Size of the average velocity
            right: $\sqrt{A^2 + B^2}/@{T}$
            why: Average velocity is displacement divided by time.
        steps:
          - title: Interpret the integrals of the components
            text: |
              The numbers $A$ and $B$ are the net changes in $x$ and $y$. So the finish is $\sqrt{A^2 + B^2}$ away from the start, whatever route was taken.
          - title: Interpret the integral of the root
            text: |
              The root is the speed at each instant, so $C$ is the length of the route itself.
          - title: Divide each by the elapsed time
            text: |
              Over @{T} units of time, the route's length gives the average speed, and the displacement gives the average velocity.
        takeaway: Taking the root inside the integral gives distance traveled, and taking it outside gives the size of the displacement.
      - id: position-from-velocity
        title: A later position from a velocity
        skill: 5
        variants:
          - {a: 3, b: 8, X: 2, Y: 5}
          - {a: 6, b: 4, X: -5, Y: 1}
          - {a: 9, b: 12, X: 1, Y: -4}
        prompt: |
          For $t > 0$, a particle has velocity $\left\langle @{a}\sqrt{t},\ @{b}/t^2 \right\rangle$. At $t = 1$ it is at $(@{X}, @{Y})$. Where is it at $t = 4$?
        choice:
          show: '$(@{it[1]}, @{it[2]})$'
          right: {value: '[X + 14*a/3, Y + 3*b/4]'}
          wrong:
            - value: '[14*a/3, 3*b/4]'
              why: That is the displacement. It must be added to the position at $t = 1$.
            - value: '[X + 16*a/3, Y - b/4]'
              why: That uses the given point as the constants of integration, but the antiderivatives are not zero at $t = 1$.
            - value: '[X + 3*a, Y + 3*b]'
              why: That keeps the velocity from $t = 1$ for all three units of time.
        verify: 'near(answer, ode(f(t, y) = [a*sqrt(t), b/t^2], 1, [X, Y], 4), 1e-4)'
        steps:
          - title: Find the change in x
            text: |
              Integrate the horizontal velocity from the time of the known position.
              $$\Big[@{2 * a / 3}t^{3/2}\Big]_1^4 = @{16 * a / 3} - @{2 * a / 3} = @{14 * a / 3}$$
          - title: Find the change in y
            text: |
              The vertical velocity is positive, so this change must be too.
              $$\left[-\frac{@{b}}{t}\right]_1^4 = -@{b / 4} + @{b} = @{3 * b / 4}$$
          - title: Add the changes to the known position
            text: |
              Each coordinate moves on from its value at $t = 1$.
              $$\begin{aligned} x(4) &= @{X} + @{14 * a / 3} = @{X + 14 * a / 3} \\ y(4) &= @{Y} + @{3 * b / 4} = @{Y + 3 * b / 4} \end{aligned}$$
        takeaway: A definite integral from the known time avoids mistakes with constants of integration.
      - id: displacement-from-graphs
        title: Net movement from two velocity graphs
        skill: 6
        kind: chain
        variants:
          - {u: 8, z: 4, w: 2}
          - {u: 4, z: 4, w: 8}
          - {u: 2, z: 2, w: 6}
        let:
          E: u - 6 * u / z
          R: u * z / 2
          B: -E * (6 - z) / 2
          D: hypot(R - B, 3 * w)
        prompt: |
          The graphs show the two components of a particle's velocity. How far is the particle from its starting point at $t = 6$?
        figures:
          - alt: The solid graph of dx/dt is a line from (0, @{u}) through (@{z}, 0) to (6, @{E}). The dashed graph of dy/dt is a line from (0, 0) to (6, @{w}).
            plot: |
              x 0..6 "t" step=1
              y -4..8 "Velocity" step=2
              axes height=190
              line 0,@{u} 6,@{E} "dx/dt" at=0.8 above-right
              line 0,0 6,@{w} "dy/dt" dashed at=5 above-left
        number:
          answer: D
          decimals: 2
          slips:
            - value: hypot(R + B, 3 * w)
              why: That counts the area below the axis as positive. Moving left undoes moving right.
            - value: abs(R - B) + 3 * w
              why: That adds the sizes of the two changes. They are perpendicular, so the distance is their hypotenuse.
        verify: 'near(answer, norm(ode(f(t, y) = [u*(1 - t/z), w*t/6], 0, [0, 0], 6)), 1e-5)'
        steps:
          - title: Find the net horizontal change
            text: |
              It is the signed area under $dx/dt$, which has one triangle above the axis and one below.
              $$\tfrac12(@{z})(@{u}) - \tfrac12(@{6 - z})(@{-E}) = @{R - B}$$
          - title: Find the net vertical change
            text: |
              The graph of $dy/dt$ makes a single triangle above the axis.
              $$\tfrac12(6)(@{w}) = @{3 * w}$$
          - title: Find the length of the displacement
            text: |
              Only the start and finish matter, so the curved route plays no part.
              $$\sqrt{@{par(R - B)}^2 + @{3 * w}^2} \approx @{fix(D, 2)}$$
        takeaway: The distance from the start comes from the two signed areas, combined by the Pythagorean theorem.
      - id: position-from-acceleration
        title: Position from an acceleration vector
        skill: 5
        kind: chain
        variants:
          - {a: 3, b: 2, u: 1, w: 4}
          - {a: 2, b: 5, u: 3, w: 1}
          - {a: 4, b: 3, u: 2, w: 2}
        prompt: |
          A particle has acceleration $\langle @{a}\sin t,\ @{b}\cos t \rangle$. At $t = 0$ it is at the origin, with velocity $@{vec([u, w])}$. Where is it at $t = \pi$?
        choice:
          show: '$(@{pifrac(it[1])},\ @{lincomb([it[2], it[3]], ["\pi", ""])})$'
          right: {value: '[u + a, w, 2*b]'}
          wrong:
            - value: '[u, w, 2*b]'
              why: That uses @{u} as the constant in $-@{a}\cos t + C$, but the cosine is not zero at $t = 0$.
            - value: '[u + a, w, b]'
              why: That takes $y(t) = @{coef(w, "t")} - @{b}\cos t$, which does not start at the origin.
            - value: '[a, 0, 2*b]'
              why: That starts the particle from rest, ignoring its initial velocity.
        verify: 'S = ode(f(t, y) = [y[3], y[4], a*sin(t), b*cos(t)], 0, [0, 0, u, w], pi); near(answer[1]*pi, S[1], 1e-4) and near(answer[2]*pi + answer[3], S[2], 1e-4)'
        steps:
          - title: Build the velocity from its starting value
            text: |
              From 0 to $t$, the components change by $@{a} - @{a}\cos t$ and $@{b}\sin t$.
              $$\begin{aligned} x'(t) &= @{u + a} - @{a}\cos t \\ y'(t) &= @{w} + @{b}\sin t \end{aligned}$$
          - title: Integrate the horizontal velocity
            text: |
              The particle starts at $x = 0$, and the sine is zero at both limits.
              $$\Big[@{u + a}t - @{a}\sin t\Big]_0^{\pi} = @{u + a}\pi$$
          - title: Integrate the vertical velocity
            text: |
              The cosine falls from 1 to $-1$, so its term contributes twice.
              $$\Big[@{coef(w, "t")} - @{b}\cos t\Big]_0^{\pi} = @{pifrac(w)} + @{2 * b}$$
        takeaway: A constant of integration equals the initial value only if the rest of the antiderivative starts at zero.
      - id: position-at-highest-point
        title: Where a particle is at its highest
        skill: 5
        kind: chain
        variants:
          - {T: 3, k: 4, X: 1}
          - {T: 2, k: 6, X: 5}
          - {T: 4, k: 8, X: 3}
        prompt: |
          For $t \ge 0$, a particle has $x(0) = @{X}$ and
          $$\begin{aligned} \frac{dx}{dt} &= \frac{@{k}t}{t^2 + 1} \\ \frac{dy}{dt} &= (@{T} - t)e^{-t} \end{aligned}$$
          What is its $x$-coordinate when it is at its highest point?
        choice:
          show: '$@{it[1] == 0 ? "" : concat(string(it[1]), " + ")}@{it[2]}\ln @{it[3]}$'
          right: {value: '[X, k/2, T^2 + 1]'}
          wrong:
            - value: '[X, k/2, (T + 1)^2 + 1]'
              why: That uses $t = @{T + 1}$, where $d^2y/dt^2$ is zero. The height peaks where $dy/dt$ is zero.
            - value: '[X, k, T^2 + 1]'
              why: That misses the factor $\tfrac12$ from the substitution $u = t^2 + 1$.
            - value: '[0, k/2, T^2 + 1]'
              why: That is how far right the particle has moved. It began at $x = @{X}$.
        verify: 'top = argmax(H(t) = (t - T + 1)*exp(-t), 0, 8); near(answer[1] + answer[2]*log(answer[3]), ode(f(t, y) = k*t/(t^2 + 1), 0, X, top), 1e-4)'
        steps:
          - title: Use the vertical velocity to find the time
            text: |
              The exponential is positive, so $dy/dt$ has the sign of $@{T} - t$. The particle rises until $t = @{T}$ and falls ever after.
          - title: Find the horizontal change up to that time
            text: |
              The numerator of $dx/dt$ is @{k / 2} times the derivative of its denominator.
              $$\Big[@{k / 2}\ln(t^2 + 1)\Big]_0^{@{T}} = @{k / 2}\ln @{T^2 + 1}$$
          - title: Add the starting coordinate
            text: |
              The height itself was never needed.
              $$x(@{T}) = @{X} + @{k / 2}\ln @{T^2 + 1}$$
        takeaway: One velocity component can supply the time while the other supplies the position.
      - id: back-and-forth-segment
        title: Distance along a retraced path
        skill: 6
        kind: chain
        variants:
          - {a: 3, b: 4}
          - {a: 5, b: 12}
          - {a: 15, b: 8}
        let:
          c: sqrt(a^2 + b^2)
        prompt: |
          A particle has position $x = @{2 * a}\sin^2 t$, $y = @{2 * b}\cos^2 t$. What total distance does it travel from $t = 0$ to $t = 3\pi/4$?
        choice:
          show: '$@{it}$'
          right: {value: 3 * c}
          wrong:
            - value: c
              why: That drops the absolute value from the speed, which gives the distance from start to finish.
            - value: 2 * c
              why: That is the length of the segment it moves on, but it covers half of that segment a second time.
            - value: 3 * (a + b)
              why: That adds the horizontal and vertical distances, though the particle moves along the diagonal.
        verify: 'X(t) = 2*a*sin(t)^2; Y(t) = 2*b*cos(t)^2; w = pi/200; near(answer, sumOf(s(j) = hypot(X(j*w) - X((j - 1)*w), Y(j*w) - Y((j - 1)*w)), 1, 150), 1e-4)'
        steps:
          - title: Find the velocity
            text: |
              Use the chain rule and $2\sin t\cos t = \sin 2t$.
              $$\langle @{2 * a}\sin 2t,\ -@{2 * b}\sin 2t \rangle$$
          - title: Take the root with care
            text: |
              The root of a square is an absolute value.
              $$\sqrt{@{4 * c^2}\sin^2 2t} = @{2 * c}\,|\sin 2t|$$
              At $t = \pi/2$ the sine changes sign, so the particle stops and reverses.
          - title: Integrate on each side of the reversal
            text: |
              The antiderivative $-@{c}\cos 2t$ goes from $-@{c}$ up to @{c} at $t = \pi/2$, then down to 0 at $t = 3\pi/4$. Both changes count as distance.
              $$@{2 * c} + @{c} = @{3 * c}$$
        takeaway: If both velocity components vanish together, check for a reversal before integrating the speed.
