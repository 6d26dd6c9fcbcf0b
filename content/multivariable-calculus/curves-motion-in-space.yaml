skills:
  - Parametrize the curve in which two surfaces meet
  - Find and use the tangent direction of a space curve
  - Recover velocity and position from acceleration
  - Find the length of a space curve
  - Find the curvature of a path
  - Split acceleration into tangential and normal parts
lessons:
  - id: curves-and-tangents
    title: Space Curves and Their Tangents
    cards:
      - title: Parametrize the shadow, then lift it
        text: |
          To trace the curve where two surfaces meet, first get an equation without $z$. It describes the curve's shadow on the $xy$-plane. Parametrize the shadow, completing squares if it is an off-center circle. Either surface then supplies the height.

          The cylinder $x^2 + y^2 = 1$ meets the plane $z = 2 + y$ above the unit circle. So $x = \cos t$ and $y = \sin t$, and the plane gives $z = 2 + \sin t$.
        figures:
          - alt: A tilted ellipse on an upright cylinder lies directly above its circular shadow.
            plot: |
              x -3..3 hidden
              y -0.5..3.3 hidden
              axes equal nogrid
              param cos(t), 0.3*sin(t) gray fill
              param cos(t), 2 + cos(t) + 0.3*sin(t) orange
              line -1,0 -1,1 gray dashed
              line 1,0 1,3 gray dashed
              text 1.9,0 "shadow"
              text -1,2.2 "curve"
      - title: Differentiate one component at a time
        text: |
          The derivative $\mathbf{r}'(t)$ points along the curve, in the direction of increasing $t$. Dividing by its length gives the **unit tangent**.
          $$\mathbf{T} = \frac{\mathbf{r}'}{|\mathbf{r}'|}$$
          For $\mathbf{r} = \langle \cos t, 3\sin t, 4t \rangle$ at $t = 0$, we get $\mathbf{r}' = \langle 0, 3, 4 \rangle$ and $\mathbf{T} = \langle 0, 0.6, 0.8 \rangle$. The tangent line starts from the point $(1, 0, 0)$, so it is $\langle 1, 3s, 4s \rangle$. The angle between two crossing curves is the angle between their tangents.
    problems:
      - id: unit-tangent-at-one
        title: The direction of a curve
        skill: 2
        variants:
          - {a: 3, b: 2, c: 3}
          - {a: 2, b: 7, c: 4}
          - {a: 3, b: 6, c: 7}
        let:
          d: '[2*a, -b, c]'
          L: norm(d)
        prompt: |
          What is the unit tangent vector of this curve at $t = 1$?
          $$\mathbf{r}(t) = \langle @{a}t^2,\ @{b}/t,\ @{c}\ln t \rangle$$
        choice:
          show: '$\frac{1}{@{it[4]}}@{vec([it[1], it[2], it[3]])}$'
          right: {value: '[2*a, -b, c, L]'}
          wrong:
            - value: '[2*a, b, c, L]'
              why: That loses the minus sign in the derivative of $1/t$.
            - value: '[2*a, -b, c, L^2]'
              why: That divides by the sum of the squares, without taking its root.
            - value: '[2*a, -b, c, 2*a + b + c]'
              why: That adds the sizes of the components, which overstates the vector's length.
        verify: 'R(t) = [a*t^2, b/t, c*log(t)]; w = R(1.0001) - R(0.9999); norm([answer[1], answer[2], answer[3]]/answer[4] - w/norm(w)) < 1e-5'
        steps:
          - title: Differentiate each component
            text: |
              Treat $@{b}/t$ as $@{b}t^{-1}$.
              $$\mathbf{r}'(t) = \langle @{2 * a}t,\ -@{b}/t^2,\ @{c}/t \rangle$$
          - title: Evaluate before measuring
            text: |
              Putting in $t = 1$ first keeps the root simple. The tangent is $@{vec(d)}$, with length
              $$\sqrt{@{4 * a^2} + @{b^2} + @{c^2}} = @{L}$$
          - title: Scale to length one
            text: |
              Dividing by a positive number keeps the direction of travel.
              $$\mathbf{T} = \tfrac{1}{@{L}}@{vec(d)}$$
        takeaway: Differentiate first, substitute second and normalize last.
      - id: curves-on-a-cylinder
        title: Four curves on one cylinder
        skill: 1
        variants:
          - {a: 2}
          - {a: 4}
        prompt: |
          Each surface meets the cylinder $x^2 + y^2 = @{a^2}$ in a curve with $x = @{a}\cos t$ and $y = @{a}\sin t$. Match the surface to the curve's height $z(t)$.
        match:
          - left: $z = 2xy$
            right: $@{a^2}\sin 2t$
            why: The product $2\sin t\cos t$ is $\sin 2t$.
          - left: $z + y^2 = x^2$
            right: $@{a^2}\cos 2t$
            why: The difference $\cos^2 t - \sin^2 t$ is $\cos 2t$.
          - left: $z + x^2 = @{a^2}$
            right: $@{a^2}\sin^2 t$
            why: The difference $1 - \cos^2 t$ is $\sin^2 t$.
          - left: $z - y^2 = x^2$
            right: $@{a^2}$
            why: This bowl has the same axis as the cylinder, so they meet in a level circle.
        steps:
          - title: Solve each surface for the height
            text: |
              The cylinder already fixes $x$ and $y$. The four heights are $2xy$, $x^2 - y^2$, $@{a^2} - x^2$ and $x^2 + y^2$.
          - title: Use the cylinder's own equation where you can
            text: |
              On the cylinder, $x^2 + y^2$ is the constant @{a^2}. For the same reason,
              $$@{a^2} - x^2 = y^2 = @{a^2}\sin^2 t$$
          - title: Use double angles for the rest
            text: |
              Substituting gives
              $$\begin{aligned} 2xy &= @{a^2}(2\sin t\cos t) \\ x^2 - y^2 &= @{a^2}(\cos^2 t - \sin^2 t) \end{aligned}$$
              These are $@{a^2}\sin 2t$ and $@{a^2}\cos 2t$.
        takeaway: A cylinder fixes two coordinates of a curve, and the other surface supplies the third.
      - id: tangent-meets-floor
        title: Where a tangent line lands
        skill: 2
        kind: chain
        variants:
          - {T: 3, k: 2}
          - {T: 6, k: 2}
          - {T: 3, k: 5}
        prompt: |
          The line tangent to $\mathbf{r}(t) = \langle t, @{k}t^2, t^3 \rangle$ at the point $(@{T}, @{k * T^2}, @{T^3})$ crosses the $xy$-plane. Find the $y$-coordinate of the crossing.
        number:
          answer: k * T^2 / 3
          slips:
            - value: '0'
              why: That is where the curve itself reaches $z = 0$. The tangent line does not bend with it.
            - value: 5 * k * T^2 / 3
              why: That steps forward along the tangent, where $z$ grows. The plane lies backward.
        verify: 'near((k*T^2 - answer)/T^3, slope(f(h) = k*cbrt(h)^2, T^3), 1e-4)'
        steps:
          - title: Find the direction at the given point
            text: |
              The $x$-coordinate shows that $t = @{T}$. Since $\mathbf{r}' = \langle 1, @{2 * k}t, 3t^2 \rangle$, the direction is $@{vec([1, 2 * k * T, 3 * T^2])}$.
          - title: Write the line with a new parameter
            text: |
              The point and direction stay frozen while $s$ varies.
              $$\begin{aligned} y &= @{k * T^2} + @{2 * k * T}s \\ z &= @{T^3} + @{3 * T^2}s \end{aligned}$$
          - title: Follow the line to height zero
            text: |
              Setting $z = 0$ gives $s = @{-T / 3}$.
              $$y = @{k * T^2} + @{2 * k * T}(@{-T / 3}) = @{k * T^2 / 3}$$
        takeaway: A tangent line freezes the curve's position and derivative, and moves with a parameter of its own.
      - id: angle-of-crossing-curves
        title: The angle at which two curves cross
        skill: 2
        kind: chain
        variants:
          - {m: 2}
          - {m: 3}
          - {m: 4}
        let:
          Q: 4 * m^2 + 2
          C: (4 * m - 2) / sqrt(14 * Q)
        prompt: |
          These curves cross at one point. Find the acute angle between them there, in degrees.
          $$\begin{aligned} \mathbf{r}_1 &= \langle t, t^2, t^3 \rangle \\ \mathbf{r}_2 &= \langle s - @{m - 1}, s^2 - @{m^2 - 1}, @{m + 1} - s \rangle \end{aligned}$$
        number:
          answer: acosd(C)
          decimals: 1
          slips:
            - value: acosd(2 / sqrt(84))
              why: That evaluates both tangents at the parameter value 1, but $\mathbf{r}_2$ reaches the crossing at $s = @{m}$.
            - value: '0'
              why: That compares the position vectors, which are equal at any crossing. The angle is between the tangents.
        verify: 'w = root(f(s) = (s - m + 1)^2 - s^2 + m^2 - 1, 0, 9); h = 1e-5; p = [1 + h, (1 + h)^2, (1 + h)^3] - [1, 1, 1]; q = [h, (w + h)^2 - w^2, -h]; near(2*sind(answer/2), norm(p/norm(p) - q/norm(q)), 1e-3)'
        steps:
          - title: Find each parameter at the crossing
            text: |
              Equal $x$-coordinates give $t = s - @{m - 1}$. Equal $y$-coordinates then require
              $$(s - @{m - 1})^2 = s^2 - @{m^2 - 1}$$
              The squares of $s$ cancel, leaving $s = @{m}$ and $t = 1$. Both heights are then 1.
          - title: Find each tangent at its own parameter
            text: |
              The derivatives are $\langle 1, 2t, 3t^2 \rangle$ and $\langle 1, 2s, -1 \rangle$. At the crossing they are $\langle 1, 2, 3 \rangle$ and $\langle 1, @{2 * m}, -1 \rangle$.
          - title: Find the angle between the tangents
            text: |
              Divide their dot product by their lengths.
              $$\cos\theta = \frac{@{4 * m - 2}}{\sqrt{14}\sqrt{@{Q}}} \approx @{fix(C, 4)}$$
              So $\theta \approx @{fix(acosd(C), 1)}^\circ$.
        takeaway: Two curves can reach the same point at different parameter values, and each tangent uses its own.
      - id: top-of-slanted-cut
        title: The top of a cut through a bowl
        skill: 1
        kind: chain
        variants:
          - {a: 3, b: 4, R: 6}
          - {a: 4, b: 3, R: 7}
          - {a: 3, b: 4, R: 8}
        let:
          c: R^2 - 25
        prompt: |
          The plane $z = @{2 * a}x + @{2 * b}y + @{c}$ cuts the paraboloid $z = x^2 + y^2$ in a closed curve. Find the greatest value of $z$ on that curve.
        number:
          answer: 50 + c + 10 * R
          slips:
            - value: c + 10 * R
              why: That centers the circular shadow at the origin. Completing the squares puts it at $(@{a}, @{b})$.
            - value: 50 + c + 14 * R
              why: That sets the cosine and the sine equal to 1 together, which never happens.
        verify: 'g(t) = a*cos(t) + b*sin(t); h(t) = (g(t) + sqrt(g(t)^2 + R^2 - 25))^2; near(answer, h(argmax(h, 0, 2*pi)), 1e-5)'
        steps:
          - title: Find the shadow of the curve
            text: |
              Set the two heights equal and complete both squares, which adds 25 to each side.
              $$(x - @{a})^2 + (y - @{b})^2 = @{R^2}$$
          - title: Parametrize it and lift it
            text: |
              Put $x = @{a} + @{R}\cos t$ and $y = @{b} + @{R}\sin t$ into the plane, the simpler of the two surfaces.
              $$z = @{50 + c} + @{2 * a * R}\cos t + @{2 * b * R}\sin t$$
          - title: Find the peak of the oscillation
            text: |
              The varying part is the dot product of $\langle @{2 * a * R}, @{2 * b * R} \rangle$ with a unit vector, so its greatest value is that vector's length.
              $$@{50 + c} + \sqrt{@{2 * a * R}^2 + @{2 * b * R}^2} = @{50 + c + 10 * R}$$
        takeaway: Parametrizing an intersection turns a question about two surfaces into one about a single variable.
  - id: motion-and-distance
    title: Motion and Distance Traveled
    cards:
      - title: Integrate twice, with two constants
        text: |
          Velocity is the integral of acceleration, and position is the integral of velocity. Each integration brings a constant **vector**, fixed by a known velocity or position. The components never mix, and share only the time.

          Suppose $\mathbf{a} = \langle e^t, 0, 2 \rangle$ and $\mathbf{v}(0) = \langle 0, 3, 0 \rangle$. The antiderivative $e^t$ is already 1 at the start, so the constant is not simply $\mathbf{v}(0)$.
          $$\mathbf{v} = \langle e^t - 1, 3, 2t \rangle$$
          Starting from the origin, the position is $\langle e^t - t - 1, 3t, t^2 \rangle$.
      - title: Length adds up speed
        text: |
          The **speed** is the length of the velocity vector. In a time $dt$ a point covers $|\mathbf{r}'|\,dt$, so a curve traced once has the length
          $$L = \int_a^b |\mathbf{r}'(t)|\,dt$$
          The limits are values of $t$, not coordinates. Under the root, look for $\sin^2 + \cos^2$ or a perfect square.

          For $\mathbf{r} = \langle e^t, e^{-t}, \sqrt{2}\,t \rangle$, the squared speed is $e^{2t} + 2 + e^{-2t}$. The speed is therefore $e^t + e^{-t}$, and the length for $0 \le t \le 1$ is $e - 1/e$.
    problems:
      - id: spiral-handrail
        title: The handrail of a spiral stair
        skill: 4
        variants:
          - {R: 1.5, H: 8, k: 2}
          - {R: 1.2, H: 12, k: 3}
          - {R: 2, H: 10, k: 2}
        let:
          L: hypot(2 * pi * k * R, H)
        prompt: |
          A handrail is a helix of radius @{R} m. It climbs steadily through @{H} m while making @{k} full turns. How long is it?
        figures:
          - alt: A helix makes @{k} turns around a vertical axis while rising @{H} m.
            plot: |
              x -4..4 hidden
              y -0.5..6.5 hidden
              axes equal nogrid
              line 0,-0.3 0,6.3 gray dashed
              param 1.3*cos(t), 6*t/(@{2 * k}*pi) + 0.7*sin(t) on=0..@{2 * k}*pi blue
              dim 1.4,0 1.4,6 "@{H} m" right
        number:
          answer: L
          decimals: 1
          unit: m
          slips:
            - value: 2 * pi * k * R + H
              why: That adds the distance around to the rise. The two motions are perpendicular, so their squares add.
            - value: hypot(2 * pi * R, H)
              why: That makes the whole climb in a single turn.
        verify: 'P(u) = [R*cos(2*pi*k*u), R*sin(2*pi*k*u), H*u]; near(answer, sumOf(s(j) = norm(P(j/500) - P((j - 1)/500)), 1, 500), 1e-3)'
        steps:
          - title: Parametrize the rail
            text: |
              Let $t$ run from 0 to 1, so that the angle turned is $\theta = @{2 * k}\pi t$.
              $$\mathbf{r} = \langle @{R}\cos\theta,\ @{R}\sin\theta,\ @{H}t \rangle$$
          - title: Find the speed
            text: |
              The chain rule gives both horizontal rates the factor $@{round(2 * k * R, 6)}\pi$, and their squared sine and cosine add to 1.
              $$|\mathbf{r}'|^2 = (@{round(2 * k * R, 6)}\pi)^2 + @{H}^2 \approx @{fix(L^2, 1)}$$
          - title: Integrate over the climb
            text: |
              The speed is constant and the interval has length 1.
              $$L \approx \sqrt{@{fix(L^2, 1)}} \approx @{fix(L, 1)}\ \text{m}$$
        takeaway: A helix unrolls into the hypotenuse of a triangle whose legs are the distance around and the rise.
      - id: turning-thrust
        title: Starting from rest under a turning push
        skill: 3
        variants:
          - {k: 2}
          - {k: 3}
          - {k: 5}
        prompt: |
          A particle starts from rest at the origin at $t = 0$, with this acceleration. What is its position at $t = \pi$?
          $$\mathbf{a}(t) = \langle @{k}\cos t,\ @{k}\sin t,\ 2 \rangle$$
        choice:
          right: {value: '[2*k, k*pi, pi^2]', text: '$\langle @{2 * k}, @{k}\pi, \pi^2 \rangle$'}
          wrong:
            - value: '[k, 0, pi^2]'
              text: $\langle @{k}, 0, \pi^2 \rangle$
              why: That takes both constants of integration as zero, but the cosines are not zero at the start.
            - value: '[2*k, 0, pi^2]'
              text: $\langle @{2 * k}, 0, \pi^2 \rangle$
              why: That uses $-@{k}\cos t$ for the $y$-velocity, which does not start from rest.
            - value: '[-k*pi^2/2, 0, pi^2]'
              text: $\langle @{coef(-k / 2, "\pi^2")}, 0, \pi^2 \rangle$
              why: That uses $\tfrac12\mathbf{a}t^2$, which holds only for a constant acceleration.
        verify: 'norm(answer - [integrate(f(t) = (pi - t)*k*cos(t), 0, pi), integrate(g(t) = (pi - t)*k*sin(t), 0, pi), integrate(h(t) = 2*(pi - t), 0, pi)]) < 1e-5'
        steps:
          - title: Integrate once and match the starting velocity
            text: |
              The antiderivative $-@{k}\cos t$ starts at $-@{k}$, so the $y$-component needs the constant @{k}.
              $$\mathbf{v} = \langle @{k}\sin t,\ @{k} - @{k}\cos t,\ 2t \rangle$$
          - title: Integrate again and match the starting point
            text: |
              This time it is the $x$-component that needs a constant.
              $$\begin{aligned} x &= @{k} - @{k}\cos t \\ y &= @{k}t - @{k}\sin t \\ z &= t^2 \end{aligned}$$
          - title: Put in the time
            text: |
              With $\cos\pi = -1$ and $\sin\pi = 0$, the position is $\langle @{2 * k}, @{k}\pi, \pi^2 \rangle$.
        takeaway: Starting from rest does not make the constant of integration zero.
      - id: length-between-two-points
        title: Along a twisted curve
        skill: 4
        kind: chain
        variants:
          - {b: 2}
          - {b: 3}
          - {b: 4}
        prompt: |
          Find the length of the curve $\mathbf{r}(t) = \langle 6t, 3t^2, t^3 \rangle$ between the points $(-6, 3, -1)$ and $(@{6 * b}, @{3 * b^2}, @{b^3})$.
        number:
          answer: b^3 + 6 * b + 7
          slips:
            - value: b^3 + 6 * b
              why: That starts at $t = 0$, which is the origin. The first point has $t = -1$.
            - value: b^3 + 6 * b - 7
              why: That subtracts 7 at the lower limit, where the antiderivative is $-7$.
        verify: 'P(t) = [6*t, 3*t^2, t^3]; near(answer, sumOf(s(j) = norm(P(j/100) - P((j - 1)/100)), -99, 100*b), 1e-4)'
        steps:
          - title: Turn the points into parameter values
            text: |
              Since $x = 6t$, the curve passes through them at $t = -1$ and $t = @{b}$.
          - title: Simplify the speed
            text: |
              The velocity is $\langle 6, 6t, 3t^2 \rangle$, and the sum of its squares is a perfect square.
              $$36 + 36t^2 + 9t^4 = (6 + 3t^2)^2$$
          - title: Integrate the speed
            text: |
              The root $6 + 3t^2$ is always positive, so no splitting is needed.
              $$\begin{aligned} L &= \Big[6t + t^3\Big]_{-1}^{@{b}} \\ &= @{b^3 + 6 * b} - (-7) = @{b^3 + 6 * b + 7} \end{aligned}$$
        takeaway: When a curve's ends are given as points, find their parameter values before integrating.
      - id: ball-in-crosswind
        title: A throw in a crosswind
        skill: 3
        kind: chain
        variants:
          - {u: 6, w: 12, h: 8.1, c: 2, T: 3}
          - {u: 5, w: 7, h: 5.6, c: 1.5, T: 2}
          - {u: 7, w: 15, h: 18.4, c: 1.5, T: 4}
        let:
          X: u * T
          Y: c * T^2 / 2
        prompt: |
          A ball is thrown from $(0, 0, @{h})$ with velocity $\langle @{u}, 0, @{w} \rangle$, in meters and seconds. Gravity and a crosswind give it the constant acceleration $\langle 0, @{c}, -9.8 \rangle$. How far from the origin does it hit the ground, $z = 0$?
        figures:
          - alt: Seen from the side, the ball starts @{h} m up the z-axis, rises, and falls to the ground. Its sideways drift is not shown.
            plot: |
              x 0..@{1.25 * X} "x" bare
              y 0..@{ceil(h + w^2 / 19.6) + 1} "z" bare
              axes height=120 nogrid
              param @{u}*t, @{h} + @{w}*t - 4.9*t^2 on=0..@{T} midarrow
              point 0,@{h}
              ytick @{h} "@{h} m"
        number:
          answer: hypot(X, Y)
          decimals: 1
          unit: m
          slips:
            - value: X
              why: That is only the $x$-coordinate. The wind also carries the ball sideways.
            - value: hypot(u * w / 4.9, c * (w / 4.9)^2 / 2)
              why: That ends the flight when the ball returns to its starting height, still @{h} m up.
            - value: hypot(X, 2 * Y)
              why: That integrates the sideways velocity $@{c}t$ without dividing by 2.
        verify: 'S = root(f(s) = h + integrate(g(t) = w - 9.8*t, 0, s), 0.1, 9); near(answer, hypot(u*S, integrate(q(t) = c*t, 0, S)), 1e-5)'
        steps:
          - title: Integrate each component twice
            text: |
              The starting velocity and position supply the constants.
              $$\begin{aligned} x &= @{u}t \\ y &= @{coef(c / 2, "t^2")} \\ z &= @{h} + @{w}t - 4.9t^2 \end{aligned}$$
          - title: Find when the flight ends
            text: |
              Only the height decides this. The positive root of $z = 0$, in seconds, is
              $$\frac{@{w} + \sqrt{@{w^2} + 19.6 \times @{h}}}{9.8} = @{T}$$
          - title: Locate the landing point
            text: |
              At that time $x = @{X}$ and $y = @{Y}$, and these are perpendicular displacements.
              $$\sqrt{@{X}^2 + @{Y}^2} \approx @{fix(hypot(X, Y), 1)}\ \text{m}$$
        takeaway: One component sets the time of flight, and the others then say where the flight ends.
      - id: launch-to-hit-target
        title: The launch that reaches a target
        skill: 3
        kind: chain
        variants:
          - {P: [12, 6, 4]}
          - {P: [4, 10, 12]}
          - {P: [10, -4, 16]}
        let:
          V: (P - [8, 4, 0]) / 2
        prompt: |
          A probe leaves the origin at $t = 0$ with acceleration $\mathbf{a}(t) = \langle 6t, 2, 0 \rangle$, in meters and seconds. It must be at $(@{P})$ when $t = 2$. With what **speed** must it start?
        number:
          answer: norm(V)
          unit: m/s
          slips:
            - value: norm(P) / 2
              why: That divides the straight distance by the time, as if there were no acceleration.
            - value: 2 * norm(V)
              why: That is the distance that the starting velocity must account for. It has 2 seconds to do so.
            - value: norm(P - [24, 4, 0]) / 2
              why: That uses $\tfrac12\mathbf{a}t^2$ with the final acceleration, but the acceleration varies.
        verify: 'E = ode(f(t, y) = [y[3], y[4], 6*t, 2], 0, [0, 0, 0, 0], 2); near(2*answer, norm(P - [E[1], E[2], 0]), 1e-5)'
        steps:
          - title: Integrate with the starting velocity unknown
            text: |
              Call it $\mathbf{c}$. The second constant is zero, because the probe starts at the origin.
              $$\begin{aligned} \mathbf{v} &= \langle 3t^2, 2t, 0 \rangle + \mathbf{c} \\ \mathbf{r} &= \langle t^3, t^2, 0 \rangle + t\mathbf{c} \end{aligned}$$
          - title: Use the target to find the constant
            text: |
              At $t = 2$ we need
              $$\langle 8, 4, 0 \rangle + 2\mathbf{c} = @{vec(P)}$$
              Subtracting and halving gives $\mathbf{c} = @{vec(V)}$.
          - title: Turn the velocity into a speed
            text: |
              The speed is the length of $\mathbf{c}$.
              $$\sqrt{@{V[1]^2} + @{V[2]^2} + @{V[3]^2}} = @{norm(V)}\ \text{m/s}$$
        takeaway: Two known positions fix the constants of a motion just as well as a position and a velocity do.
  - id: curvature-and-acceleration
    title: Curvature and Acceleration
    cards:
      - title: Turning per unit of length
        text: |
          The **curvature** $\kappa$ is how fast the unit tangent turns per unit of distance. It depends on the path's shape, not on the speed. A circle of radius $R$ has $\kappa = 1/R$. In general,
          $$\kappa = \frac{|\mathbf{r}' \times \mathbf{r}''|}{|\mathbf{r}'|^3}$$
          For a graph $y = f(x)$, this becomes
          $$\kappa = \frac{|y''|}{(1 + (y')^2)^{3/2}}$$
          On $y = x^3/3$ at $x = 1$, we have $y' = 1$ and $y'' = 2$, so $\kappa = 1/\sqrt{2}$.
      - title: Speeding up and turning
        text: |
          Acceleration has two perpendicular parts. The **tangential** part $a_T$ is the rate of change of the speed $v$. The **normal** part $a_N$ points into the bend and changes only the direction.
          $$a_T = \frac{\mathbf{v} \cdot \mathbf{a}}{v}, \quad a_N = \kappa v^2$$
          They satisfy $|\mathbf{a}|^2 = a_T^2 + a_N^2$. A runner at 6 m/s on a circle of radius 9 m has $a_N = 4$ m/s². If she is also gaining speed at 3 m/s², her total acceleration is 5 m/s².
        figures:
          - alt: At a point on a bend, the tangential part points along the path and the normal part points inward. The acceleration is their diagonal.
            diagram: |
              height 140
              arc 0,-7 7 50..130 gray
              arrow 0,0 3,0 "a_T" blue
              arrow 0,0 0,-4 "a_N" green
              arrow 0,0 3,-4 "a" orange
              line 3,0 3,-4 0,-4 dotted gray
              point 0,0
    problems:
      - id: curvature-of-twisted-cubic
        title: How sharply a space curve bends
        skill: 5
        variants:
          - {a: 2, b: 1}
          - {a: 1, b: 2}
          - {a: 3, b: -1}
        let:
          V: '[a, 2*b, 3]'
          A: '[0, 2*b, 6]'
          N: cross(V, A)
          K: norm(N) / norm(V)^3
        prompt: |
          Find the curvature of $\mathbf{r}(t) = \langle @{coef(a, "t")}, @{coef(b, "t^2")}, t^3 \rangle$ at $t = 1$.
        number:
          answer: K
          decimals: 3
          slips:
            - value: K * norm(V)
              why: That divides by the square of the speed, which gives the turning per unit of time, not of length.
            - value: norm(A) / norm(V)^2
              why: That counts all of the acceleration as turning, though part of it changes the speed.
        verify: 'P(t) = [a*t, b*t^2, t^3]; p = P(1) - P(0.999); q = P(1.001) - P(1); near(answer, 2*norm(q/norm(q) - p/norm(p))/(norm(p) + norm(q)), 1e-3)'
        steps:
          - title: Evaluate the first two derivatives
            text: |
              Differentiate twice before putting in $t = 1$.
              $$\begin{aligned} \mathbf{r}'(1) &= @{vec(V)} \\ \mathbf{r}''(1) &= @{vec(A)} \end{aligned}$$
          - title: Isolate the part that turns the path
            text: |
              The cross product ignores whatever part of $\mathbf{r}''$ lies along the motion.
              $$\mathbf{r}' \times \mathbf{r}'' = @{vec(N)}$$
              Its length is $\sqrt{@{dot(N, N)}}$.
          - title: Remove the effect of the speed
            text: |
              The speed is $\sqrt{@{dot(V, V)}}$, and it enters cubed.
              $$\kappa = \frac{\sqrt{@{dot(N, N)}}}{@{dot(V, V)}^{3/2}} \approx @{fix(K, 3)}$$
        takeaway: For the curvature at one point, evaluate both derivatives there before taking their cross product.
      - id: normal-part-at-instant
        title: The part of an acceleration that steers
        skill: 6
        variants:
          - {V: [2, 1, 2], A: [1, -4, -2]}
          - {V: [2, 3, 6], A: [4, 0, 1]}
          - {V: [4, -4, 2], A: [5, 1, 4]}
        let:
          T: dot(V, A) / norm(V)
          N: sqrt(dot(A, A) - T^2)
        prompt: |
          At one instant, a drone has velocity $@{vec(V)}$ m/s and acceleration $@{vec(A)}$ m/s². Find the normal component $a_N$ of its acceleration.
        number:
          answer: N
          decimals: 2
          unit: m/s²
          slips:
            - value: abs(T)
              why: That is the size of the tangential component, which changes the speed.
            - value: norm(A) - abs(T)
              why: That subtracts the sizes directly. The components are perpendicular, so their squares subtract.
        verify: 'W = V + 1e-6*A; near(answer, norm(V)*norm(W/norm(W) - V/norm(V))/1e-6, 1e-4)'
        steps:
          - title: Project the acceleration onto the motion
            text: |
              The speed is @{norm(V)} m/s.
              $$a_T = \frac{\mathbf{v} \cdot \mathbf{a}}{|\mathbf{v}|} = \frac{@{dot(V, A)}}{@{norm(V)}} = @{T}$$
              So the drone is @{T > 0 ? "gaining" : "losing"} speed at @{abs(T)} m/s².
          - title: Measure the whole acceleration
            text: |
              Only its square is needed.
              $$|\mathbf{a}|^2 = @{A[1]^2} + @{A[2]^2} + @{A[3]^2} = @{dot(A, A)}$$
          - title: Find what is left for turning
            text: |
              The two components are the legs of a right triangle.
              $$a_N = \sqrt{@{dot(A, A)} - @{T^2}} \approx @{fix(N, 2)}\ \text{m/s}^2$$
        takeaway: Once the tangential component is known, the Pythagorean theorem gives the normal one.
      - id: rank-circles-and-helices
        title: Ranking circles and helices
        skill: 5
        kind: chain
        prompt: |
          Each of these paths has a constant curvature. Order them from least curved to most curved.
        order:
          - text: $\langle 3\cos t, 3\sin t, 4t \rangle$
            why: The steep climb stretches this helix out, to a curvature of $3/25$.
          - text: $\langle 5\cos 4t, 5\sin 4t, 0 \rangle$
            why: A circle of radius 5 has curvature $1/5$, however fast it is traced.
          - text: $\langle 3\cos t, 3\sin t, t \rangle$
            why: A gentle climb lowers the curvature only a little, to $3/10$.
          - text: $\langle 3\cos t, 3\sin t, 4 \rangle$
            why: The height is constant, so this is a circle with curvature $1/3$.
        verify: 'K(R, w, c) = norm(cross([0, R*w, c], [-R*w^2, 0, 0]))/hypot(R*w, c)^3; K(3, 1, 4) < K(5, 4, 0) and K(5, 4, 0) < K(3, 1, 1) and K(3, 1, 1) < K(3, 1, 0)'
        steps:
          - title: Pick out the paths that stay level
            text: |
              Two paths have a constant height, so they are circles, of radius 5 and 3. Their curvatures are $1/5$ and $1/3$. The factor 4 in an angle changes only the speed.
          - title: Find the curvature of a general helix
            text: |
              For $\langle 3\cos t, 3\sin t, ct \rangle$, the speed is $\sqrt{9 + c^2}$. The second derivative has length 3 and is perpendicular to the first, so
              $$\kappa = \frac{3\sqrt{9 + c^2}}{(9 + c^2)^{3/2}} = \frac{3}{9 + c^2}$$
          - title: Compare the four values
            text: |
              The helices have $c = 4$ and $c = 1$.
              $$\frac{3}{25} < \frac15 < \frac{3}{10} < \frac13$$
        takeaway: Stretching a circle into a helix reduces its curvature, while tracing it faster changes nothing.
      - id: braking-in-a-bend
        title: Braking in a bend
        skill: 6
        kind: chain
        variants:
          - {R: 50, A: 7.5, b: 4.5}
          - {R: 80, A: 5, b: 3}
          - {R: 40, A: 6.5, b: 2.5}
        let:
          N: sqrt(A^2 - b^2)
        prompt: |
          A level road follows $y = x^2/@{2 * R}$, in meters. A car passes the origin while losing speed at @{b} m/s². Its tires can supply a total acceleration of at most @{A} m/s². What is the greatest speed that it can have there?
        figures:
          - alt: Seen from above, the road is a parabola with its vertex at the origin, where the car is.
            plot: |
              x @{-2 * R}..@{2 * R} "x" bare
              y @{-0.5 * R}..@{1.5 * R} "y" bare
              axes equal nogrid
              fn x^2/@{2 * R} on=@{-1.5 * R}..@{1.5 * R} arrow
              point 0,0 "car" below-right
        number:
          answer: sqrt(N * R)
          decimals: 1
          unit: m/s
          slips:
            - value: sqrt(A * R)
              why: That spends all of the grip on turning, leaving none for braking.
            - value: sqrt((A - b) * R)
              why: That subtracts the braking directly. It is perpendicular to the turning, so the squares subtract.
        verify: 'X(t) = answer*t - b*t^2/2; near(hypot(slope(X, 0, 2), slope(Y(t) = X(t)^2/(2*R), 0, 2)), A, 1e-3)'
        steps:
          - title: Find how much acceleration is left for turning
            text: |
              Braking is tangential and turning is normal, so they combine at a right angle.
              $$a_N = \sqrt{@{A}^2 - @{b}^2} = @{N}\ \text{m/s}^2$$
          - title: Find the curvature of the road
            text: |
              At the origin $y' = 0$, so the curvature is just $y'' = 1/@{R}$. The road bends like a circle of radius @{R} m.
          - title: Solve for the speed
            text: |
              From $a_N = \kappa v^2$,
              $$v = \sqrt{@{N} \times @{R}} \approx @{fix(sqrt(N * R), 1)}\ \text{m/s}$$
        takeaway: Braking and turning share one limit on acceleration, and they share it through their squares.
      - id: sharpest-bend-of-exponential
        title: The sharpest bend of an exponential
        skill: 5
        kind: chain
        variants:
          - {k: 2}
          - {k: 3}
          - {k: 5}
        prompt: |
          Find the greatest curvature of the graph $y = e^{@{k}x}$.
        figures:
          - alt: The graph is nearly flat on the left and nearly straight and steep on the right, with a bend between.
            plot: |
              x -2.5..1.5 "x" step=1
              y 0..2 "y" step=1
              axes equal nogrid
              fn exp(@{k}*x)
        number:
          answer: 2 * k / sqrt(27)
          decimals: 3
          slips:
            - value: k^2 / (1 + k^2)^1.5
              why: That is the curvature at $x = 0$. The sharpest bend lies to the left of the axis.
            - value: k / sqrt(8)
              why: That assumes the bend is sharpest where the slope is 1. The curvature is already falling there.
        verify: 'g(u) = (atan(k*exp(k*(u + 1e-4))) - atan(k*exp(k*(u - 1e-4))))/hypot(2e-4, exp(k*(u + 1e-4)) - exp(k*(u - 1e-4))); near(answer, g(argmax(g, -2, 1)), 1e-4)'
        steps:
          - title: Write the curvature in terms of the slope
            text: |
              Let $m = y' = @{k}e^{@{k}x}$, which takes every positive value. Then $y'' = @{k}m$.
              $$\kappa = \frac{@{k}m}{(1 + m^2)^{3/2}}$$
          - title: Find the slope at which it peaks
            text: |
              The quotient rule leaves $(1 + m^2) - 3m^2$ on top.
              $$\frac{d\kappa}{dm} = \frac{@{k}(1 - 2m^2)}{(1 + m^2)^{5/2}}$$
              This changes from positive to negative at $m = 1/\sqrt{2}$.
          - title: Evaluate the curvature there
            text: |
              The value of $x$ is never needed.
              $$\kappa = \frac{@{k}}{\sqrt{2} \times 1.5^{3/2}} \approx @{fix(2 * k / sqrt(27), 3)}$$
        takeaway: A large second derivative does not mean a sharp bend where the graph is also steep.
