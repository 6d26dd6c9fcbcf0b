skills:
  - Find a directional derivative from the gradient
  - Find the direction and rate of steepest ascent
  - Locate the critical points of a function of two variables
  - Classify critical points
  - Find absolute extremes on a closed, bounded region
  - Optimize under a constraint with a Lagrange multiplier
lessons:
  - id: the-gradient
    title: The Gradient
    cards:
      - title: One vector holds every slope
        text: |
          The **gradient** $\nabla f = \langle f_x, f_y \rangle$ lists the partial derivatives, with a third component in space. The rate of change of a differentiable $f$ per unit of distance, in the direction of a **unit** vector $\mathbf{u}$, is
          $$D_{\mathbf{u}}f = \nabla f \cdot \mathbf{u}$$
          For $f = xy^2$ at $(3, 1)$, the gradient is $\langle 1, 6 \rangle$. The direction $\langle 4, 3 \rangle$ has length 5, so the rate that way is $(4 + 18)/5 = 4.4$.
      - title: The gradient points straight uphill
        text: |
          If $\mathbf{u}$ makes the angle $\theta$ with the gradient, then $D_{\mathbf{u}}f = |\nabla f|\cos\theta$. So $f$ rises fastest along $\nabla f$, at the rate $|\nabla f|$, and falls fastest the opposite way.

          At a right angle to the gradient, $f$ does not change to first order. The gradient is therefore **normal** to the level curve, or in space to the level surface. The ellipse $x^2 + 4y^2 = 8$ has the outward normal $\langle 2x, 8y \rangle$, which is $\langle 4, 8 \rangle$ at $(2, 1)$.
        figures:
          - alt: At the point (2, 1) on an ellipse, the gradient points outward at a right angle to the dashed tangent line.
            plot: |
              x -4..5 "x" bare
              y -1.8..3 "y" bare
              axes equal nogrid
              param sqrt(8)*cos(t), sqrt(2)*sin(t) blue
              line 0.6,1.7 3.6,0.2 dashed gray
              arrow 2,1 2.7,2.4 "∇f" orange
              point 2,1
    problems:
      - id: rate-toward-a-point
        title: The rate of change toward a point
        skill: 1
        variants:
          - {P: [2, 1], d: [3, -4], k: 3}
          - {P: [1, 3], d: [-4, 3], k: 2}
          - {P: [3, 2], d: [6, 8], k: 2}
        let:
          G: '[2*P[1]*P[2], P[1]^2 - 2*k*P[2]]'
          L: norm(d)
        prompt: |
          Find the directional derivative of $f(x, y) = x^2y - @{k}y^2$ at $P(@{P})$, in the direction toward $Q(@{P + d})$.
        number:
          answer: dot(G, d) / L
          slips:
            - value: dot(G, d)
              why: That uses the whole vector from $P$ to $Q$, which is @{L} units long.
            - value: dot(G, P + d) / norm(P + d)
              why: That uses the direction from the origin to $Q$. The motion starts at $P$.
        verify: 'f(w) = w[1]^2*w[2] - k*w[2]^2; near(answer, (f(P + 1e-5*d) - f(P - 1e-5*d))/norm(2e-5*d), 1e-5)'
        steps:
          - title: Find the gradient at the starting point
            text: |
              The partials are $2xy$ and $x^2 - @{2 * k}y$.
              $$\nabla f(P) = @{vec(G)}$$
          - title: Find the direction and its length
            text: |
              The vector from $P$ to $Q$ is $@{vec(d)}$. Its length is @{L}, and dividing by that gives a rate per unit of distance.
          - title: Take the dot product
            text: |
              Each partial is weighted by how much of the direction lies along its axis.
              $$\frac{(@{G[1]})(@{d[1]}) + (@{G[2]})(@{d[2]})}{@{L}} = @{dot(G, d) / L}$$
        takeaway: A directional derivative needs a unit vector, or the distance to the target would distort the rate.
      - id: rank-directions-on-map
        title: Four directions on a contour map
        skill: 1
        prompt: |
          The parallel lines are level curves of a linear function $f$. The four arrows are unit vectors. Order them by the directional derivative of $f$, from least to greatest.
        figures:
          - alt: Level lines of slope −1 are labeled 30, 20 and 10 from lower left to upper right. From a point on the middle line, p points left, q points to the upper right, r points to the lower left, and s points along the line to the lower right.
            diagram: |
              height 200
              line -5,1 -0.5,-3.5 gray
              line -3,3 3,-3 gray
              line 0.5,3.5 5,-1 gray
              text -5.4,1.4 "30"
              text -3.4,3.4 "20"
              text 0.1,3.9 "10"
              arrow 0,0 angle=180 length=2 "p" orange
              arrow 0,0 angle=45 length=2 "q" orange mid above-left
              arrow 0,0 angle=225 length=2 "r" orange mid below-right
              arrow 0,0 angle=315 length=2 "s" orange tip above-right
              point 0,0
        order:
          - text: Direction $\mathbf{q}$
            why: It heads straight toward lower values, so its rate is the most negative.
          - text: Direction $\mathbf{s}$
            why: It follows a level curve, so its rate is zero.
          - text: Direction $\mathbf{p}$
            why: It climbs, but crosses the level curves at a slant.
          - text: Direction $\mathbf{r}$
            why: It points along the gradient, which gives the greatest rate.
        steps:
          - title: Find which way the gradient points
            text: |
              It is perpendicular to the level lines and points toward larger values. The labels grow toward the lower left, which is the direction of $\mathbf{r}$.
          - title: Find each arrow's angle with the gradient
            text: |
              The angle is $0^\circ$ for $\mathbf{r}$, $45^\circ$ for $\mathbf{p}$, $90^\circ$ for $\mathbf{s}$ and $180^\circ$ for $\mathbf{q}$.
          - title: Compare the cosines
            text: |
              Each rate is $|\nabla f|\cos\theta$, so a wider angle gives a smaller rate.
              $$-1 < 0 < \frac{\sqrt{2}}{2} < 1$$
        takeaway: At a given point, a directional derivative depends only on the angle with the gradient.
      - id: steepest-climb-angle
        title: The steepest way up a hill
        skill: 2
        kind: chain
        variants:
          - {A: 400, B: 200, a: 60, b: 40}
          - {A: 1000, B: 500, a: 50, b: 60}
          - {A: 500, B: 200, a: 40, b: 30}
        let:
          p: 2 * a / A
          q: 2 * b / B
          G: round(hypot(p, q), 6)
        prompt: |
          With all distances in meters, a hill has the height
          $$z = 300 - \frac{x^2}{@{A}} - \frac{y^2}{@{B}}$$
          A hiker at $x = @{a}$, $y = @{b}$ sets off in the steepest uphill direction. At what angle above the horizontal does she climb, in degrees?
        number:
          answer: atand(G)
          decimals: 1
          slips:
            - value: atand(p + q)
              why: That adds the sizes of the two slopes. The steepest slope is the length of the gradient.
            - value: asind(G)
              why: That treats the slope as a sine. It is rise over horizontal distance, which is a tangent.
        verify: 'f(u, v) = -u^2/A - v^2/B; g(t) = atan2d(f(a + 0.001*cos(t), b + 0.001*sin(t)) - f(a, b), 0.001); near(answer, g(argmax(g, 0, 2*pi)), 1e-4)'
        steps:
          - title: Find the gradient of the height
            text: |
              The partials are $-x/@{A / 2}$ and $-y/@{B / 2}$. On a map, she heads along
              $$\nabla z = \langle -@{p}, -@{q} \rangle$$
          - title: Find the slope in that direction
            text: |
              The gradient's length is the rise per meter of horizontal travel.
              $$\sqrt{@{p}^2 + @{q}^2} = @{G}$$
          - title: Turn the slope into an angle
            text: |
              Rise over run is the tangent of the angle. With $\tan\alpha = @{G}$, we get $\alpha \approx @{fix(atand(G), 1)}^\circ$.
        takeaway: The gradient of a height lies flat on the map, and its length is the steepest slope.
      - id: rate-leaving-ellipsoid
        title: Leaving a surface at a right angle
        skill: 1
        kind: chain
        variants:
          - {P: [1, 2, 1]}
          - {P: [2, 3, 3]}
          - {P: [4, 4, 1]}
        let:
          N: '[2*P[1], 2*P[2], 4*P[3]]'
          G: '[P[2]*P[3], P[1]*P[3], P[1]*P[2]]'
        prompt: |
          Find the directional derivative of $f = xyz$ at $(@{P})$, in the direction of the outward normal to this ellipsoid.
          $$x^2 + y^2 + 2z^2 = @{dot(N, P) / 2}$$
        number:
          answer: dot(G, N) / norm(N)
          decimals: 2
          slips:
            - value: dot(G, P) / norm(P)
              why: That moves straight away from the origin, which is normal to a sphere but not to this ellipsoid.
            - value: dot(G, N)
              why: That uses a normal of length @{norm(N)} in place of a unit vector.
        verify: 'w = cross([2*P[3], 0, -P[1]], [0, 2*P[3], -P[2]]); near(answer, slope(g(t) = prod(P + t*w/norm(w)), 0), 1e-5)'
        steps:
          - title: Find a normal to the surface
            text: |
              The ellipsoid is a level surface of its left side, which grows outward. That side's gradient is $\langle 2x, 2y, 4z \rangle$.
              $$\mathbf{n} = @{vec(N)}, \quad |\mathbf{n}| = @{norm(N)}$$
          - title: Find the gradient of the function being measured
            text: |
              For $f = xyz$ it is $\langle yz, xz, xy \rangle$.
              $$\nabla f = @{vec(G)}$$
          - title: Project it onto the normal
            text: |
              Dividing by $|\mathbf{n}|$ makes the direction a unit vector.
              $$\frac{\nabla f \cdot \mathbf{n}}{|\mathbf{n}|} = \frac{@{dot(G, N)}}{@{norm(N)}} \approx @{fix(dot(G, N) / norm(N), 2)}$$
        takeaway: A normal derivative uses two gradients, one for the surface's direction and one for the function's rate.
      - id: steepest-from-two-rates
        title: The greatest rate from two measurements
        skill: 2
        kind: chain
        variants:
          - {p: 5, q: -6.6}
          - {p: -8, q: 7.2}
          - {p: 12, q: 14.4}
        let:
          g: round((5 * q - 3 * p) / 4, 6)
        prompt: |
          At a point, a differentiable function $f(x, y)$ has the directional derivative $@{p}$ in the direction of $\langle 1, 0 \rangle$, and $@{q}$ in the direction of $\langle 3, 4 \rangle$. What is its greatest directional derivative there?
        number:
          answer: round(hypot(p, g), 6)
          slips:
            - value: hypot(p, q)
              why: That treats the two rates as components of the gradient, but their directions are not perpendicular.
            - value: abs(p) + abs(g)
              why: That adds the sizes of the partials. The greatest rate is the length of the gradient.
        verify: 'w = acos(p/answer); min(abs(answer*cos(w - atan2(4, 3)) - q), abs(answer*cos(w + atan2(4, 3)) - q)) < 1e-6'
        steps:
          - title: Write each measurement in terms of the partials
            text: |
              The rate along $\langle 1, 0 \rangle$ is $f_x$ itself. The other direction has the unit vector $\langle 0.6, 0.8 \rangle$.
              $$f_x = @{p}, \quad 0.6f_x + 0.8f_y = @{q}$$
          - title: Solve for the missing partial
            text: |
              Remove the part of the second rate that comes from $f_x$.
              $$f_y = \frac{@{q} @{signed(round(-0.6 * p, 6))}}{0.8} = @{g}$$
          - title: Measure the gradient
            text: |
              The greatest rate is its length.
              $$|\nabla f| = \sqrt{@{p^2} + @{g^2}} = @{round(hypot(p, g), 6)}$$
        takeaway: Rates in two nonparallel directions determine the gradient, and with it the rate in every direction of the plane.
  - id: critical-points
    title: Peaks, Pits and Saddles
    cards:
      - title: Where the graph is level
        text: |
          A smooth function can have a local maximum or minimum only at a **critical point**, where $f_x$ and $f_y$ are zero **together**. Solve the two equations as a system. Factor instead of dividing, unless you know that the divisor is not zero.

          For $f = x^2y - 4y$, the equations are $2xy = 0$ and $x^2 = 4$. The second gives $x = \pm 2$, and the first then forces $y = 0$. The critical points are $(2, 0)$ and $(-2, 0)$.
      - title: The second partials test
        text: |
          At a critical point, work out
          $$D = f_{xx}f_{yy} - f_{xy}^2$$
          If $D > 0$, the graph bends the same way in every direction. It has a local minimum if $f_{xx} > 0$, and a local maximum if $f_{xx} < 0$. If $D < 0$, it bends both ways, making a **saddle**. For $x^2y - 4y$ at $(2, 0)$, we get $D = -16$, a saddle.

          If $D = 0$, the test is silent, and you must study $f$ itself. Both $x^2 + y^4$ and $x^2 - y^4$ have $D = 0$ at the origin, but only the sum has a minimum.
    problems:
      - id: critical-point-of-quadratic
        title: The level point of a quadratic
        skill: 3
        variants:
          - {a: 10, b: 16}
          - {a: 20, b: 32}
          - {a: 14, b: 8}
        let:
          Y: (b - a) / 6
          X: a / 2 - Y
        prompt: |
          What is the critical point of this function?
          $$f = x^2 + 2xy + 4y^2 - @{a}x - @{b}y$$
        choice:
          show: '$\left(@{frac(it[1])}, @{frac(it[2])}\right)$'
          right: {value: '[X, Y]'}
          wrong:
            - value: '[a/2, b/8]'
              why: That drops the term $2xy$ from both partial derivatives.
            - value: '[-X, -Y]'
              why: That moves the constants across the equations without changing their signs.
            - value: '[a/2 - b/8, b/8]'
              why: That differentiates $2xy$ for $f_x$ but leaves it out of $f_y$.
        verify: 'f(u, v) = u^2 + 2*u*v + 4*v^2 - a*u - b*v; abs(slope(g(t) = f(t, answer[2]), answer[1])) + abs(slope(h(t) = f(answer[1], t), answer[2])) < 1e-5'
        steps:
          - title: Set both partial derivatives to zero
            text: |
              The term $2xy$ contributes to each of them.
              $$\begin{aligned} 2x + 2y &= @{a} \\ 2x + 8y &= @{b} \end{aligned}$$
          - title: Eliminate one variable
            text: |
              Subtracting the upper equation from the lower leaves $6y = @{b - a}$, so $y = @{Y}$.
          - title: Substitute back
            text: |
              The upper equation says $x = @{a / 2} - y$, so the critical point is $(@{X}, @{Y})$.
        takeaway: A term with both variables couples the two equations, so they must be solved together.
      - id: four-sets-of-second-partials
        title: Four critical points to classify
        skill: 4
        variants:
          - {k: 2}
          - {k: 3}
        prompt: |
          Each list gives $f_{xx}$, $f_{yy}$ and $f_{xy}$, in that order, at a critical point of a smooth function. Match it to the verdict of the second partials test.
        match:
          - left: $@{k},\ @{4 * k},\ @{3 * k}$
            right: Saddle point
            why: The graph bends up along both axes, but the large mixed partial makes $D$ negative.
          - left: $@{k},\ @{4 * k},\ -@{k}$
            right: Local minimum
            why: Here $D > 0$ and $f_{xx} > 0$. The sign of the mixed partial is lost in squaring.
          - left: $-@{k},\ -@{4 * k},\ @{k}$
            right: Local maximum
            why: The two negatives make $D$ positive, and the graph bends down.
          - left: $-@{k},\ -@{4 * k},\ -@{2 * k}$
            right: No verdict
            why: The square of the mixed partial exactly cancels the product, so $D = 0$.
        steps:
          - title: Multiply the two unmixed partials
            text: |
              In every list they share a sign, and $f_{xx}f_{yy} = @{4 * k^2}$. So the size of $f_{xy}$ decides the sign of $D$.
          - title: Subtract the square of the mixed partial
            text: |
              A size of @{3 * k} gives $D = @{-5 * k^2}$, a saddle. A size of @{2 * k} gives $D = 0$, where the test is silent.
          - title: Find the direction of bending in the other two
            text: |
              Both have $D = @{3 * k^2}$, so they bend one way only. A positive $f_{xx}$ makes a minimum, and a negative one makes a maximum.
        takeaway: Bending upward along both axes does not make a minimum if the mixed partial is large.
      - id: critical-value-of-product
        title: A critical point off the axes
        skill: 3
        kind: chain
        variants:
          - {k: 4}
          - {k: 8}
          - {k: 12}
        prompt: |
          The function $f(x, y) = x^2y(@{k} - x - y)$ has exactly one critical point with $x > 0$ and $y > 0$. Find the value of $f$ there.
        number:
          answer: k^4 / 64
          slips:
            - value: k^4 / 81
              why: That makes $x$, $y$ and $@{k} - x - y$ equal, but squaring $x$ breaks that symmetry.
            - value: k^4 / 128
              why: That swaps the two coordinates. The squared variable is the larger one.
        verify: 'f(u, v) = u^2*v*(k - u - v); g(u) = f(u, (k - u)/2); near(answer, g(argmax(g, 0, k)), 1e-5)'
        steps:
          - title: Differentiate and factor
            text: |
              Expanded, $f = @{k}x^2y - x^3y - x^2y^2$.
              $$\begin{aligned} f_x &= xy(@{2 * k} - 3x - 2y) \\ f_y &= x^2(@{k} - x - 2y) \end{aligned}$$
          - title: Keep the factors that can vanish
            text: |
              Since $x$ and $y$ are positive, both expressions in parentheses must be zero.
              $$3x + 2y = @{2 * k}, \quad x + 2y = @{k}$$
              Subtracting gives $x = @{k / 2}$, and then $y = @{k / 4}$.
          - title: Evaluate the function
            text: |
              The last factor of $f$ is $@{k} - @{k / 2} - @{k / 4} = @{k / 4}$.
              $$f = @{k / 2}^2 \times @{k / 4} \times @{k / 4} = @{k^4 / 64}$$
        takeaway: Factoring the partial derivatives can reduce a system of high degree to a linear one.
      - id: cubic-with-two-critical-points
        title: Classifying the level points of a cubic
        skill: 4
        kind: chain
        variants:
          - {k: 1}
          - {k: 2}
        prompt: |
          Which describes all the critical points of this function?
          $$f(x, y) = x^3 - @{6 * k}xy - 3y^2$$
        choice:
          right: A saddle and a local maximum
          wrong:
            - text: A saddle and a local minimum
              why: A positive $D$ does not mean a minimum. Since $f_{yy} = -6$, the graph bends down in $y$ everywhere.
            - text: A local maximum and a local minimum
              why: That is the pattern for a cubic in one variable. At the origin, $D$ is negative.
            - text: A single saddle and nothing else
              why: That stops at the origin. The equation for $x$ is quadratic, and has a second root.
        steps:
          - title: Solve the simpler equation first
            text: |
              From $f_y = -@{6 * k}x - 6y = 0$ we get $y = @{coef(-k, "x")}$. Put this into $f_x = 3x^2 - @{6 * k}y = 0$.
              $$3x(x + @{2 * k^2}) = 0$$
              The critical points are $(0, 0)$ and $(-@{2 * k^2}, @{2 * k^3})$.
          - title: Write the test for a general point
            text: |
              The second partials are $f_{xx} = 6x$, $f_{yy} = -6$ and $f_{xy} = -@{6 * k}$.
              $$D = -36x - @{36 * k^2}$$
          - title: Apply it at each point
            text: |
              At the origin $D = -@{36 * k^2}$, so it is a saddle. At the other point $D = @{36 * k^2}$ and $f_{xx} = -@{12 * k^2}$, so it is a local maximum.
        takeaway: A positive $D$ says only that there is an extreme, and the sign of $f_{xx}$ says which kind.
      - id: minimum-when-test-is-silent
        title: A minimum that depends on a constant
        skill: 4
        kind: chain
        variants:
          - {c: 3}
          - {c: 4}
          - {c: 5}
        prompt: |
          For exactly which constants $k$ is $f(0, 0)$ strictly less than every other nearby value of this function?
          $$f(x, y) = y^2 + kx^2y + @{c^2}x^4$$
        choice:
          show: '$|k| < @{it}$'
          right: {value: 2 * c}
          wrong:
            - value: c
              why: That completes the square with $kx^2$ in place of half of it.
            - value: '1000'
              text: Every $k$
              why: The origin is a minimum along every straight line, but $f$ can be negative along a parabola.
            - value: '0'
              text: No $k$ at all
              why: That reads $D = 0$ as ruling out a minimum. It only means that the test gives no verdict.
        verify: 'g(v) = v^2 + answer*0.25*v + c^2/16; abs(g(argmin(g, -5, 5))) < 1e-6'
        steps:
          - title: Try the second partials test
            text: |
              At the origin $f_{xx} = 0$ and $f_{xy} = 0$, so $D = 0$ for every $k$. We must compare $f$ with $f(0, 0) = 0$ directly.
          - title: Complete the square in y
            text: |
              Half of the coefficient of $y$ is $kx^2/2$, so $f$ equals
              $$\left(y + \frac{kx^2}{2}\right)^2 + \left(@{c^2} - \frac{k^2}{4}\right)x^4$$
          - title: Follow the path on which the square vanishes
            text: |
              On the parabola $y = -kx^2/2$, only the last term is left, so its coefficient must be positive. If it is, then $f > 0$ everywhere but the origin. So we need $k^2 < @{4 * c^2}$, or $|k| < @{2 * c}$.
        takeaway: When the second partials test is silent, look at the sign of the function itself, along curves as well as lines.
  - id: boundaries-and-constraints
    title: Boundaries and Constraints
    cards:
      - title: List the candidates, then compare
        text: |
          A continuous function on a closed, bounded region has a greatest and a least value. For a smooth function, each occurs at an interior critical point or on the boundary. On each piece of boundary, substitute to get a function of one variable, and check its critical points and its ends.

          Take $f = x^2 + y$ on the unit disk. There is no interior critical point. On the rim, $f = 1 - y^2 + y$ with $-1 \le y \le 1$. The candidates $y = -1$, $\tfrac12$ and 1 give $-1$, $\tfrac54$ and 1, so the extremes are $-1$ and $\tfrac54$.
      - title: At the best point, the curves touch
        text: |
          Along a constraint $g = c$, the value of $f$ can be improved wherever the constraint crosses a level curve of $f$. At an extreme they are tangent, so if $\nabla g \ne \mathbf{0}$,
          $$\nabla f = \lambda\nabla g$$
          Solve this together with the constraint, keeping any case in which a factor is zero.

          For $f = xy$ on $x + 2y = 4$, we get $y = \lambda$ and $x = 2\lambda$. The constraint gives $\lambda = 1$, so the maximum is $f(2, 1) = 2$.
        figures:
          - alt: The line x + 2y = 4 crosses the level curve xy = 1, touches xy = 2 at the point (2, 1), and misses xy = 3.
            plot: |
              x 0..5 "x" step=1
              y 0..3 "y" step=1
              axes height=140 nogrid
              fn 1/x on=0.3..5 gray thin
              fn 2/x on=0.6..5 blue
              fn 3/x on=1..5 gray thin
              line 0,2 4,0 orange
              point 2,1
    problems:
      - id: linear-on-ellipse
        title: A linear function on an ellipse
        skill: 6
        variants:
          - {a: 3, q: 2, s: 2}
          - {a: 2, q: 1, s: 3}
          - {a: 5, q: 1, s: 2}
        let:
          K: a^2 + 4 * q^2
        prompt: |
          Find the greatest value of $f(x, y) = @{a}x + @{4 * q}y$ on the ellipse $x^2 + 4y^2 = @{K * s^2}$.
        number:
          answer: K * s
          slips:
            - value: (a^2 + 16 * q^2) * s * sqrt(K / (a^2 + 64 * q^2))
              why: That goes out from the origin along $\nabla f$, which finds the best point only on a circle.
            - value: -K * s
              why: That is the value at the opposite point of tangency, which is the minimum.
        verify: 'R = s*sqrt(a^2 + 4*q^2); g(t) = a*R*cos(t) + 2*q*R*sin(t); near(answer, g(argmax(g, 0, 2*pi)), 1e-6)'
        steps:
          - title: Make the two gradients parallel
            text: |
              The constraint's gradient is $\langle 2x, 8y \rangle$.
              $$@{a} = 2\lambda x, \quad @{4 * q} = 8\lambda y$$
              Writing $t = 1/(2\lambda)$ gives $x = @{a}t$ and $y = @{coef(q, "t")}$.
          - title: Put the point on the ellipse
            text: |
              The constraint fixes the scale.
              $$@{a^2}t^2 + @{4 * q^2}t^2 = @{K * s^2}$$
              So $t = \pm @{s}$.
          - title: Compare the two candidates
            text: |
              They give opposite values of $f$. The positive one is at $(@{a * s}, @{q * s})$.
              $$@{a}(@{a * s}) + @{4 * q}(@{q * s}) = @{K * s}$$
        takeaway: The multiplier equations give the proportions of the best point, and the constraint gives its scale.
      - id: maximum-on-triangle
        title: The greatest value on a triangle
        skill: 5
        kind: chain
        variants:
          - {L: 11, a: 3, b: 2}
          - {L: 12, a: 2, b: 2}
          - {L: 15, a: 2, b: 3}
        let:
          X: (L - a + b) / 2
        prompt: |
          Find the absolute maximum of $f(x, y) = xy - @{a}x - @{b}y$ on the closed triangular region with corners $(0, 0)$, $(@{L}, 0)$ and $(0, @{L})$.
        figures:
          - alt: A shaded right triangle has legs of length @{L} along the positive axes.
            plot: |
              x 0..@{L + 8} "x" ticks=@{L}
              y 0..@{L + 2} "y" ticks=@{L}
              axes height=130 nogrid
              polygon 0,0 @{L},0 0,@{L} blue fill
        number:
          answer: X^2 - b * L
          slips:
            - value: -a * b
              why: That is the value at the interior critical point, which is a saddle.
            - value: '0'
              why: That checks only the corners of the boundary. The function peaks partway along the slanted edge.
        verify: 'answer == max(map(0:L, g(u) = max(map(0:(L - u), h(v) = u*v - a*u - b*v))))'
        steps:
          - title: Look inside the region
            text: |
              The partials $y - @{a}$ and $x - @{b}$ vanish at $(@{b}, @{a})$, where $f = @{-a * b}$.
          - title: Check the edges on the axes
            text: |
              There $f$ is $-@{a}x$ or $-@{b}y$. Neither exceeds 0, the value at the origin. This covers all three corners too.
          - title: Check the slanted edge
            text: |
              Substituting $y = @{L} - x$ gives a parabola that opens downward.
              $$f = -x^2 + @{2 * X}x - @{b * L}$$
              Its peak at $x = @{X}$ lies on the edge.
          - title: Compare the candidates
            text: |
              The value at that peak beats both 0 and $@{-a * b}$.
              $$-@{X^2} + @{2 * X^2} - @{b * L} = @{X^2 - b * L}$$
        takeaway: Each edge is an optimization problem of its own, and its best point need not be a corner.
      - id: range-on-disk
        title: Every value taken on a disk
        skill: 5
        kind: chain
        variants:
          - {a: 1, R: 3}
          - {a: 2, R: 3}
          - {a: 2, R: 5}
        prompt: |
          What is the range of $f(x, y) = x^2 + 2y^2 - @{2 * a}x$ on the disk $x^2 + y^2 \le @{R^2}$?
        choice:
          show: '$[@{it[1]}, @{it[2]}]$'
          right: {value: '[-a^2, 2*R^2 + a^2]'}
          wrong:
            - value: '[R^2 - 2*a*R, 2*R^2 + a^2]'
              why: That searches only the rim. The least value is at a critical point inside.
            - value: '[-a^2, R^2 + 2*a*R]'
              why: That checks the rim only at $x = \pm @{R}$, and misses the peak between them.
            - value: '[-a^2, 2*R^2]'
              why: That assumes the greatest value is where $y^2$ is greatest. The term $-@{2 * a}x$ moves it to the left.
        verify: 'top(u) = u^2 + 2*(R^2 - u^2) - 2*a*u; low(u) = u^2 - 2*a*u; near(answer[1], low(argmin(low, -R, R)), 1e-5) and near(answer[2], top(argmax(top, -R, R)), 1e-5)'
        steps:
          - title: Find the interior candidates
            text: |
              The partials $2x - @{2 * a}$ and $4y$ vanish at $(@{a}, 0)$. That point is in the disk, and there $f = @{-a^2}$.
          - title: Reduce the rim to one variable
            text: |
              Substitute $y^2 = @{R^2} - x^2$, where $-@{R} \le x \le @{R}$.
              $$f = @{2 * R^2} - @{2 * a}x - x^2$$
              Its derivative is zero at $x = -@{a}$.
          - title: Compare all the values
            text: |
              | Where | $x$ | $f$ |
              |---|---|---|
              | Inside | $@{a}$ | $@{-a^2}$ |
              | Rim | $@{R}$ | $@{R^2 - 2 * a * R}$ |
              | Rim | $-@{R}$ | $@{R^2 + 2 * a * R}$ |
              | Rim | $-@{a}$ | $@{2 * R^2 + a^2}$ |

              Being continuous on a disk, $f$ takes every value from $@{-a^2}$ to @{2 * R^2 + a^2}.
        takeaway: One extreme may be inside a region while the other is on its boundary, so always search both.
      - id: nearest-point-of-parabola
        title: The nearest point of a parabola
        skill: 6
        kind: chain
        variants:
          - {p: 2, c: 5}
          - {p: 1, c: 5}
          - {p: 2, c: 10}
        let:
          Q: 2 * p * c - p^2
        prompt: |
          Find the shortest distance from the point $(0, @{c})$ to the parabola $x^2 = @{2 * p}y$.
        figures:
          - alt: A parabola opens upward from the origin. The point (0, @{c}) lies on its axis, inside the curve.
            plot: |
              x @{-1.5 * c}..@{1.5 * c} "x" bare
              y 0..@{1.5 * c} "y" bare
              axes equal nogrid
              fn x^2/@{2 * p}
              point 0,@{c} "(0, @{c})" right
        number:
          answer: sqrt(Q)
          slips:
            - value: c
              why: That keeps only the case $x = 0$. The vertex is farther away than the points beside it.
            - value: Q
              why: That is the least squared distance.
        verify: 'g(u) = hypot(u, u^2/(2*p) - c); near(answer, g(argmin(g, 0, 20)), 1e-6)'
        steps:
          - title: Set up a multiplier for the squared distance
            text: |
              Minimizing $f = x^2 + (y - @{c})^2$ avoids a root. With $g = x^2 - @{2 * p}y$, the gradients are parallel when
              $$2x = 2\lambda x, \quad 2(y - @{c}) = -@{2 * p}\lambda$$
          - title: Follow both cases
            text: |
              The equation in $x$ says that $x = 0$ or $\lambda = 1$. If $x = 0$, the point is the vertex and $f = @{c^2}$. If $\lambda = 1$, then $y = @{c - p}$, and the parabola gives $x^2 = @{2 * p * (c - p)}$.
          - title: Compare and take the root
            text: |
              That case has $f = @{2 * p * (c - p)} + @{p^2} = @{Q}$, which is smaller. The distance grows without bound far along the curve, so the minimum is $\sqrt{@{Q}} = @{sqrt(Q)}$.
        takeaway: When a multiplier equation factors, each factor gives candidates, and only their values can decide.
      - id: largest-bin-on-budget
        title: The largest bin for the money
        skill: 6
        kind: chain
        variants:
          - {p: 6, q: 2, B: 72}
          - {p: 10, q: 2, B: 120}
          - {p: 8, q: 3, B: 216}
        let:
          X: sqrt(B / (3 * p))
          Z: p * X / (2 * q)
        prompt: |
          A rectangular bin has no lid. Its base costs \$@{p} per square foot, and its four sides cost \$@{q} per square foot. What is the greatest volume that \$@{B} of material can enclose?
        number:
          answer: X^2 * Z
          unit: ft³
          slips:
            - value: (B / (p + 4 * q))^1.5
              why: That assumes a cube. With a costly base, a taller and narrower bin holds more.
            - value: (B / (p + 2 * q))^1.5 / 2
              why: That makes the height half the width, which is best only when the base and sides have the same price.
        verify: 'V(u, v) = u*v*(B - p*u*v)/(2*q*(u + v)); w = argmax(g(u) = V(u, u), 0.1, 6); near(answer, V(w, w), 1e-6) and V(1.1*w, w/1.1) < answer'
        steps:
          - title: Write the goal and the constraint
            text: |
              With base $x$ by $y$ and height $z$, we maximize $V = xyz$ subject to
              $$@{p}xy + @{2 * q}xz + @{2 * q}yz = @{B}$$
          - title: Make the gradients parallel
            text: |
              Multiply the three multiplier equations by $x$, $y$ and $z$ in turn, so that each left side becomes $V$.
              $$\begin{aligned} V &= \lambda(@{p}xy + @{2 * q}xz) \\ V &= \lambda(@{p}xy + @{2 * q}yz) \\ V &= \lambda(@{2 * q}xz + @{2 * q}yz) \end{aligned}$$
          - title: See how the budget is shared
            text: |
              Subtracting these in pairs shows that the three terms of the cost are equal, so each is @{B / 3}. Then $x = y$ and $@{p}x^2 = @{B / 3}$, which gives $x = @{X}$.
          - title: Find the height and the volume
            text: |
              From $@{2 * q}xz = @{B / 3}$ we get $z = @{Z}$. Very flat or very thin bins hold almost nothing, so this only candidate is the maximum.
              $$V = @{X} \times @{X} \times @{Z} = @{X^2 * Z}\ \text{ft}^3$$
        takeaway: When the goal is a product, multiply each multiplier equation by its own variable to make them comparable.
