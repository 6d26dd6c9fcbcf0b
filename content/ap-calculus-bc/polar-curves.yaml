skills:
  - Connect polar equations with their graphs and rectangular forms
  - Interpret the rate of change of r along a polar curve
  - Find the slope of a tangent line to a polar curve
  - Find the angles that trace one petal or an inner loop
  - Find the area enclosed by one polar curve
  - Find the area of a region between two polar curves
lessons:
  - id: polar-graphs-and-rates
    title: Polar Graphs and Changing Radius
    cards:
      - title: A direction and a directed distance
        text: |
          The point $(r, \theta)$ lies $r$ units from the origin in the direction $\theta$. A **negative** $r$ goes the opposite way.
          $$\begin{gathered} x = r\cos\theta, \quad y = r\sin\theta \\ x^2 + y^2 = r^2 \end{gathered}$$
          To convert $r = 10\cos\theta$, multiply by $r$ to get $x^2 + y^2 = 10x$, a circle. To recognize a graph, test the four axis directions. For $r = 1 + 2\cos\theta$, shown here, $\theta = 0$ gives $(3, 0)$. At $\theta = \pi$ we get $r = -1$, which lands on $(1, 0)$, the tip of the inner loop.
        figures:
          - alt: A limaçon reaches (3, 0) and has an inner loop from the origin to (1, 0).
            plot: |
              x -2..4 "x" step=1
              y -2..2 "y" step=1
              axes equal
              polar 1 + 2*cos(t)
              point 3,0
              point 1,0
      - title: Toward the origin or away
        text: |
          The distance from the origin is $|r|$. As $\theta$ increases, the point moves **away** when $r$ and $dr/d\theta$ have the same sign, and **closer** when their signs differ.

          On $r = \theta - 4$ at $\theta = 1$, we have $r = -3$ and $dr/d\theta = 1$, so the point is getting closer.

          For a particle whose angle changes with time, the chain rule turns any rate per radian into a rate per unit of time:
          $$\frac{dr}{dt} = \frac{dr}{d\theta} \cdot \frac{d\theta}{dt}$$
    problems:
      - id: polar-to-rectangular
        title: Polar equations in rectangular form
        skill: 1
        variants:
          - {a: 2}
          - {a: 3}
        prompt: |
          Match each polar equation to its rectangular form.
        match:
          - left: $r = @{2 * a}\sin\theta$
            right: $x^2 + (y - @{a})^2 = @{a^2}$
            why: Multiplying by $r$ gives $x^2 + y^2 = @{2 * a}y$, a circle.
          - left: $r = @{2 * a}\csc\theta$
            right: $y = @{2 * a}$
            why: It says that $r\sin\theta$ is constant.
          - left: $r = @{2 * a}\sec\theta\tan\theta$
            right: $x^2 = @{2 * a}y$
            why: It says that $r\cos\theta = @{2 * a}\tan\theta$, or $x = @{2 * a}y/x$.
          - left: $r^2\sin 2\theta = @{2 * a}$
            right: $xy = @{a}$
            why: The left side is $2(r\cos\theta)(r\sin\theta)$.
        steps:
          - title: Clear the reciprocal functions
            text: |
              The aim is to form $r\cos\theta$ or $r\sin\theta$. The cosecant equation becomes $r\sin\theta = @{2 * a}$, so $y = @{2 * a}$. The secant equation becomes $r\cos\theta = @{2 * a}\tan\theta$, so
              $$x = \frac{@{2 * a}y}{x} \quad\Rightarrow\quad x^2 = @{2 * a}y$$
          - title: Supply a missing factor of r
            text: |
              Multiplying $r = @{2 * a}\sin\theta$ by $r$ gives $x^2 + y^2 = @{2 * a}y$. Completing the square,
              $$x^2 + (y - @{a})^2 = @{a^2}$$
          - title: Open up the double angle
            text: |
              Since $\sin 2\theta = 2\sin\theta\cos\theta$, the remaining equation is $2xy = @{2 * a}$, or $xy = @{a}$.
        takeaway: Rearrange a polar equation until $r$ appears only in $r\cos\theta$, $r\sin\theta$ or $r^2$.
      - id: equation-of-limacon
        title: The equation of a looped curve
        skill: 1
        variants:
          - {a: 1, b: -3}
          - {a: 2, b: 3}
          - {a: 1, b: 4}
        let:
          B: abs(b)
          s: sign(b)
        prompt: |
          Which polar equation has the graph shown?
        figures:
          - alt: A curve symmetric about the y-axis crosses the x-axis at the origin and at ±@{a}. Its outer loop reaches (0, @{s * (B + a)}), and its inner loop reaches (0, @{s * (B - a)}).
            plot: |
              x -4..4 "x" step=1
              y @{s > 0 ? -1 : -5}..@{s > 0 ? 6 : 1} "y" step=1
              axes equal
              polar @{a} + (@{b})*sin(t)
        choice:
          show: '$r = @{lincomb(it, ["", "\sin\theta", "\cos\theta"])}$'
          right: {value: '[a, b, 0]'}
          wrong:
            - value: '[B, s*a, 0]'
              why: That has the same farthest point, but its $r$ is never zero, so it has no inner loop.
            - value: '[a, -b, 0]'
              why: That is the mirror image, with both loops on the other side of the $x$-axis.
            - value: '[a, 0, b]'
              why: A cosine makes the curve symmetric about the $x$-axis.
        verify: 'R(t) = answer[1] + answer[2]*sin(t) + answer[3]*cos(t); near(R(0), a) and near(R(sign(b)*pi/2), abs(b) + a) and near(R(-sign(b)*pi/2), a - abs(b))'
        steps:
          - title: Use the symmetry to choose sine or cosine
            text: |
              The graph is symmetric about the $y$-axis, so $\theta$ and $\pi - \theta$ give the same $r$. That points to $r = a + b\sin\theta$.
          - title: Read the constant from the x-axis
            text: |
              At $\theta = 0$ the sine is zero, so $r = a$. The curve crosses at $(@{a}, 0)$, which gives $a = @{a}$.
          - title: Read the coefficient from the farthest point
            text: |
              The curve reaches $r = @{a + B}$ straight @{s > 0 ? "up" : "down"}, where $\sin\theta = @{s}$. So $b = @{b}$. As a check, the opposite direction gives $r = @{a} - @{B} = @{a - B}$, which plots backward as the tip of the inner loop.
        takeaway: A limaçon has an inner loop when the size of its sine or cosine coefficient exceeds its constant.
      - id: rate-of-distance-from-origin
        title: Distance from the origin over time
        skill: 2
        variants:
          - {a: 5, b: 3, w: 4}
          - {a: 7, b: 5, w: 3}
          - {a: 6, b: 2, w: 5}
        prompt: |
          A particle moves along the polar curve $r = @{a} + @{b}\sin(2\theta)$ with $d\theta/dt = @{w}$ radians per second. At what rate, in units per second, is its distance from the origin changing when $\theta = \pi/3$? Include the sign.
        number:
          answer: -b * w
          slips:
            - value: -b
              why: That is $dr/d\theta$, a rate per radian. The angle turns @{w} radians each second.
            - value: -b * w / 2
              why: That omits the inner derivative 2 when differentiating $\sin(2\theta)$.
            - value: b * w
              why: That takes the cosine of $\pi/3$. The angle is doubled to $2\pi/3$, where the cosine is negative.
        verify: 'near(answer, slope(D(t) = abs(a + b*sin(2*(pi/3 + w*t))), 0), 1e-4)'
        steps:
          - title: Relate the distance to r
            text: |
              Since $r$ is never less than $@{a} - @{b} = @{a - b}$, it is positive, and it is the distance itself.
          - title: Find the change per radian
            text: |
              The derivative is $@{2 * b}\cos(2\theta)$, and $\cos(2\pi/3) = -\tfrac12$.
              $$\frac{dr}{d\theta} = @{2 * b}\left(-\tfrac12\right) = -@{b}$$
          - title: Convert to a change per second
            text: |
              Multiply by the turning rate. The negative result means that the particle is moving closer.
              $$\frac{dr}{dt} = (-@{b})(@{w}) = @{-b * w}$$
        takeaway: A rate per radian times radians per second gives a rate per second.
      - id: side-and-direction
        title: Locating a point and its motion
        skill: 2
        kind: chain
        variants:
          - {n: 5, d: 6, key: belowaway}
          - {n: 5, d: 4, key: abovetoward}
          - {n: 5, d: 3, key: belowaway}
        let:
          A: n * pi / d
          R: 1 + 4 * cos(A)
          D: -4 * sin(A)
        prompt: |
          A point traces the polar curve $r = 1 + 4\cos\theta$ as $\theta$ increases. When $\theta = @{pifrac(n, d)}$, is it above or below the $x$-axis, and is it moving toward the origin or away from it?
        choice:
          pick: key
          options:
            - id: abovetoward
              text: Above, and moving toward it
              why: Here $r\sin\theta$ is negative, and $r$ and $dr/d\theta$ share a sign, so both parts are reversed.
            - id: aboveaway
              text: Above, and moving away
              why: |
                @{key == "belowaway" ? "The height is the product of the radius and the sine, and those two have opposite signs here." : "The radius is increasing, but it is negative, so it is rising toward zero and the distance shrinks."}
            - id: belowtoward
              text: Below, and moving toward it
              why: |
                @{key == "belowaway" ? "The radius and its derivative have the same sign here, so the distance from the origin grows." : "The angle points below the axis, but a negative radius plots the point on the opposite side."}
            - id: belowaway
              text: Below, and moving away
              why: That treats $r$ as positive. A negative $r$ reverses both the side and the meaning of $dr/d\theta$.
        verify: 'P(t) = 1 + 4*cos(t); T = n*pi/d; answer == concat(P(T)*sin(T) > 0 ? "above" : "below", abs(P(T + 0.001)) > abs(P(T)) ? "away" : "toward")'
        steps:
          - title: Find the sign of r
            text: |
              Both parts of the question depend on it.
              $$r = 1 + 4\cos\left(@{pifrac(n, d)}\right) \approx @{fix(R, 2)}$$
          - title: Place the point
            text: |
              Its height is $y = r\sin\theta$. The sine is @{sin(A) > 0 ? "positive" : "negative"} and $r$ is @{R > 0 ? "positive" : "negative"}, so the point is @{R * sin(A) > 0 ? "above" : "below"} the axis.
          - title: Compare r with its derivative
            text: |
              $$\frac{dr}{d\theta} = -4\sin\left(@{pifrac(n, d)}\right) \approx @{fix(D, 2)}$$
              This has the @{R * D > 0 ? "same sign as" : "opposite sign to"} $r$, so $|r|$ is @{R * D > 0 ? "growing" : "shrinking"} and the point moves @{R * D > 0 ? "away from" : "toward"} the origin.
        takeaway: Check the sign of $r$ before reading anything from the angle or from $dr/d\theta$.
      - id: gap-between-two-curves
        title: The gap between two polar curves
        skill: 2
        kind: chain
        variants:
          - {a: 9, b: 4, k: 3}
          - {a: 8, b: 6, k: 2}
          - {a: 10, b: 2, k: 4}
        prompt: |
          For $0 \le \theta \le \pi/2$, the ray at angle $\theta$ meets the spiral $r = @{k}\theta$ at $P$ and the curve $r = @{a} + @{b}\cos\theta$ at $Q$. What is the rate of change of the distance $PQ$ with respect to $\theta$ at $\theta = \pi/6$?
        figures:
          - alt: In the first quadrant, a ray from the origin crosses an inner spiral at P and an outer curve at Q.
            plot: |
              x 0..@{a + b + 2} "x" bare
              y 0..@{a + 3} "y" bare
              axes equal nogrid
              polar @{k}*t on=0..pi/2 blue
              polar @{a} + @{b}*cos(t) on=0..pi/2 orange
              line 0,0 (@{a}+@{b}*cos(0.8))*cos(0.8),(@{a}+@{b}*cos(0.8))*sin(0.8) dashed gray
              point @{k}*0.8*cos(0.8),@{k}*0.8*sin(0.8) "P" right
              point (@{a}+@{b}*cos(0.8))*cos(0.8),(@{a}+@{b}*cos(0.8))*sin(0.8) "Q" above-right
        choice:
          show: '$@{it}$'
          right: {value: -b / 2 - k}
          wrong:
            - value: b / 2 - k
              why: That differentiates the cosine without its minus sign.
            - value: -b / 2 + k
              why: That adds the two radii. The points are on the same ray, so their distance is the difference.
            - value: -b / 2
              why: That follows only $Q$. The point $P$ is also moving outward, which closes the gap further.
        verify: 'G(t) = hypot((a + b*cos(t))*cos(t) - k*t*cos(t), (a + b*cos(t))*sin(t) - k*t*sin(t)); near(answer, slope(G, pi/6), 1e-4)'
        steps:
          - title: Write the distance as a function of the angle
            text: |
              Both points lie on one ray, and $Q$ is farther out, so subtract the radii.
              $$D = @{a} + @{b}\cos\theta - @{k}\theta$$
          - title: Differentiate it
            text: |
              Each curve contributes its own $dr/d\theta$.
              $$\frac{dD}{d\theta} = -@{b}\sin\theta - @{k}$$
          - title: Evaluate and interpret
            text: |
              With $\sin(\pi/6) = \tfrac12$,
              $$-@{b / 2} - @{k} = @{-b / 2 - k}$$
              The gap is closing from both sides, as $Q$ moves in and $P$ moves out.
        takeaway: Along a shared ray, the distance between two polar curves is the outer radius minus the inner one.
      - id: farthest-from-origin
        title: The farthest point from the origin
        skill: 2
        kind: chain
        variants:
          - {p: 2, q: 4}
          - {p: 3, q: 6}
          - {p: 4, q: 4}
        let:
          M: p + q^2 / (8 * p)
        prompt: |
          What is the greatest distance from the origin to a point on this polar curve, for $0 \le \theta \le 2\pi$?
          $$r = @{p}\cos(2\theta) + @{q}\sin\theta$$
        choice:
          show: '$@{frac(it)}$'
          right: {value: p + q}
          wrong:
            - value: M
              why: That is the greatest value of $r$. Distance is $|r|$, and the most negative $r$ is larger in size.
            - value: q - p
              why: That is $r$ at $\theta = \pi/2$, which is only one of the critical angles.
            - value: hypot(p, q)
              text: $@{surd(p^2 + q^2)}$
              why: That combines the amplitudes as if the two waves had the same period.
        verify: 'R(t) = abs(p*cos(2*t) + q*sin(t)); near(answer, R(argmax(R, 0, 2*pi)), 1e-5)'
        steps:
          - title: Find the critical angles
            text: |
              Using $\sin 2\theta = 2\sin\theta\cos\theta$, the derivative factors.
              $$\begin{aligned} r' &= -@{2 * p}\sin 2\theta + @{q}\cos\theta \\ &= \cos\theta\,(@{q} - @{4 * p}\sin\theta) \end{aligned}$$
              It is zero where $\sin\theta$ is $1$, $-1$ or $@{frac(q, 4 * p)}$.
          - title: Evaluate r at each candidate
            text: |
              Use $\cos 2\theta = 1 - 2\sin^2\theta$. The endpoints have $\sin\theta = 0$.

              | $\sin\theta$ | $r$ |
              |---|---|
              | $0$ | $@{p}$ |
              | $@{frac(q, 4 * p)}$ | $@{M}$ |
              | $1$ | $@{q - p}$ |
              | $-1$ | $@{-p - q}$ |
          - title: Compare their sizes
            text: |
              A negative $r$ is still a distance of $|r|$ from the origin. The largest size is @{p + q}, at $\theta = 3\pi/2$.
        takeaway: The farthest point of a polar curve may come from the minimum of $r$, not the maximum.
  - id: tangents-and-loops
    title: Tangents, Petals and Loops
    cards:
      - title: A polar curve is parametric
        text: |
          The derivative $r' = dr/d\theta$ is **not** the slope. For that, differentiate $x = r\cos\theta$ and $y = r\sin\theta$ with the product rule, and divide.
          $$\frac{dy}{dx} = \frac{r'\sin\theta + r\cos\theta}{r'\cos\theta - r\sin\theta}$$
          On $r = 2 + \sin\theta$ at $\theta = 0$, we have $r = 2$ and $r' = 1$, so the slope is $2/1 = 2$. The tangent is horizontal where only the top is zero, and vertical where only the bottom is.
      - title: A loop runs from zero to zero
        text: |
          A petal or inner loop leaves the origin and comes back, so it is traced between **consecutive zeros** of $r$. Test an angle in between to see where it lies, remembering that a negative $r$ plots backward.

          The rose $r = \sin 2\theta$ is zero at 0 and $\pi/2$, and these bound its first-quadrant petal. Where $r = 0$ and $r' \ne 0$, the slope formula reduces to $\tan\theta$, so the curve passes through the origin along the line at that angle.
        figures:
          - alt: A rose with four petals, one in each quadrant. The first-quadrant petal is shaded.
            plot: |
              x -1.6..1.6 "x" bare
              y -1..1 "y" bare
              axes equal nogrid
              polar sin(2*t) blue
              polar sin(2*t) on=0..pi/2 fill blue
    problems:
      - id: slope-on-vertical-axis
        title: The slope of a limaçon
        skill: 3
        variants:
          - {a: 3, b: 2}
          - {a: 5, b: -3}
          - {a: 2, b: 5}
        prompt: |
          What is the slope of the line tangent to the polar curve $r = @{a} @{signed(b)}\cos\theta$ at $\theta = \pi/2$?
        choice:
          show: '$@{frac(it)}$'
          right: {value: b / a}
          wrong:
            - value: -b
              why: That is $dr/d\theta$, which measures movement toward or away from the origin.
            - value: a / b
              why: That is $dx/d\theta$ divided by $dy/d\theta$, the reciprocal of the slope.
            - value: -b / a
              why: That loses the minus sign in $dx/d\theta = r'\cos\theta - r\sin\theta$.
        verify: 'near(answer, slope(Y(t) = (a + b*cos(t))*sin(t), pi/2) / slope(X(t) = (a + b*cos(t))*cos(t), pi/2), 1e-4)'
        steps:
          - title: Evaluate r and its derivative
            text: |
              At $\theta = \pi/2$ the cosine is 0 and the sine is 1. So $r = @{a}$, and $r' = @{-b}\sin\theta = @{-b}$.
          - title: Find how fast each coordinate changes
            text: |
              Apply the product rule to $y = r\sin\theta$ and $x = r\cos\theta$.
              $$\begin{aligned} \frac{dy}{d\theta} &= (@{-b})(1) + @{a}(0) = @{-b} \\ \frac{dx}{d\theta} &= (@{-b})(0) - @{a}(1) = @{-a} \end{aligned}$$
          - title: Divide rise by run
            text: |
              Both rates are per radian, so the angle drops out.
              $$\frac{dy}{dx} = \frac{@{-b}}{@{-a}} = @{frac(b, a)}$$
        takeaway: The slope of a polar curve comes from $x$ and $y$, so it depends on both $r$ and $dr/d\theta$.
      - id: order-of-petals
        title: The order in which petals are drawn
        skill: 4
        variants:
          - {a: 3}
          - {a: 4}
        prompt: |
          The rose $r = @{a}\cos(2\theta)$ is traced as $\theta$ increases from $\pi/4$ to $9\pi/4$. Put its petals in the order in which they are drawn.
        figures:
          - alt: A rose has four petals of length @{a}, pointing right, up, left and down along the axes.
            plot: |
              x -6..6 "x" bare
              y -4.5..4.5 "y" bare
              axes equal nogrid
              polar @{a}*cos(2*t)
        order:
          - text: The bottom petal
            why: At $\theta = \pi/2$ the direction is up, but $r = -@{a}$ plots downward.
          - text: The left petal
            why: At $\theta = \pi$ the radius is positive, so the point lies in the angle's own direction.
          - text: The top petal
            why: At $\theta = 3\pi/2$ the direction is down, but $r$ is negative again.
          - text: The right petal
            why: At $\theta = 2\pi$ the radius is positive and the direction is to the right.
        steps:
          - title: Find where one petal ends and the next begins
            text: |
              The radius is zero when $\cos 2\theta = 0$, at the odd multiples of $\pi/4$. The tips come midway, at $\theta = \pi/2$, $\pi$, $3\pi/2$ and $2\pi$.
          - title: Find r at each tip
            text: |
              At those four angles, $\cos 2\theta$ alternates in sign, so $r$ takes the values
              $$-@{a},\quad @{a},\quad -@{a},\quad @{a}$$
          - title: Reverse the directions that have a negative r
            text: |
              The angles point up, left, down and right. Reversing the vertical two gives bottom, left, top and right.
        takeaway: A petal traced with negative $r$ appears opposite the angles that trace it.
      - id: slope-from-polar-values
        title: A slope from two given values
        skill: 3
        variants:
          - {R: 3, D: 1}
          - {R: 2, D: -6}
          - {R: 1, D: 4}
        prompt: |
          The polar curve $r = f(\theta)$ has $f(3\pi/4) = @{R}$ and $f'(3\pi/4) = @{D}$. Find the slope of its tangent line at $\theta = 3\pi/4$, as a decimal.
        number:
          answer: (R - D) / (R + D)
          slips:
            - value: (D + R) / (D - R)
              why: That takes the cosine of $3\pi/4$ as positive. In the second quadrant it is negative.
            - value: '-1'
              why: That is $\tan\theta$, the slope of the ray from the origin. The curve crosses that ray at an angle.
        verify: 'f(t) = R + D*(t - 3*pi/4); near(answer, slope(Y(t) = f(t)*sin(t), 3*pi/4) / slope(X(t) = f(t)*cos(t), 3*pi/4), 1e-4)'
        steps:
          - title: Write the slope in terms of f
            text: |
              Differentiate $y = f\sin\theta$ and $x = f\cos\theta$ as products.
              $$\frac{dy}{dx} = \frac{f'\sin\theta + f\cos\theta}{f'\cos\theta - f\sin\theta}$$
          - title: Cancel the common trigonometric factor
            text: |
              At $3\pi/4$ the cosine is the negative of the sine, so divide the top and bottom by the sine.
              $$\frac{dy}{dx} = \frac{f' - f}{-f' - f}$$
          - title: Put in the two values
            text: |
              No formula for $f$ is needed.
              $$\frac{@{D} - @{R}}{@{-D} - @{R}} = @{(R - D) / (R + D)}$$
        takeaway: The angle, the radius and its derivative at one point are enough to fix a polar tangent.
      - id: angles-of-inner-loop
        title: The angles of an inner loop
        skill: 4
        variants:
          - {k: 1, n: 6}
          - {k: 2, n: 4}
          - {k: 3, n: 3}
        prompt: |
          Which interval of $\theta$ traces exactly the inner loop of $r = @{surd(k)} - 2\sin\theta$?
        choice:
          show: '$\left[@{pifrac(it[1], n)}, @{pifrac(it[2], n)}\right]$'
          right: {value: '[1, n - 1]'}
          wrong:
            - value: '[n + 1, 2*n - 1]'
              why: The loop lies in those directions, but it is drawn with negative $r$, by the opposite angles.
            - value: '[n - 1, 2*n + 1]'
              why: That also runs between zeros, but $r$ is positive there, so it traces the outer loop.
            - value: '[-1, 1]'
              why: Opposite angles share a cosine, not a sine. At the negative one, $r$ is not zero.
        verify: 'R(t) = sqrt(k) - 2*sin(t*pi/n); abs(R(answer[1])) < 1e-9 and abs(R(answer[2])) < 1e-9 and abs(R(mean(answer))) < 2'
        steps:
          - title: Find when the curve is at the origin
            text: |
              Setting $r = 0$ gives
              $$\sin\theta = \frac{@{surd(k)}}{2}$$
              In one turn, this happens at $@{pifrac(1, n)}$ and $@{pifrac(n - 1, n)}$.
          - title: Test an angle between the zeros
            text: |
              At $\theta = \pi/2$, the radius is $@{surd(k)} - 2$. This is negative, so the point is a short way below the origin.
          - title: Compare with the rest of the turn
            text: |
              At $\theta = 3\pi/2$, the radius is $@{surd(k)} + 2$, which is much farther below the origin. So the small loop is the part with negative $r$:
              $$@{pifrac(1, n)} \le \theta \le @{pifrac(n - 1, n)}$$
        takeaway: Find a loop's angles by solving $r = 0$, not by looking at which way the loop points.
      - id: slopes-at-the-pole
        title: Tangents at the origin
        skill: 4
        kind: chain
        variants:
          - {a: 3, b: 5}
          - {a: 5, b: 13}
          - {a: 4, b: 5}
        let:
          h: sqrt(b^2 - a^2)
        prompt: |
          As $\theta$ increases from 0 to $2\pi$, a point traces $r = @{a} + @{b}\cos\theta$. What is the slope of its path at the moment it **begins** the inner loop?
        choice:
          show: '$@{frac(it)}$'
          right: {value: -h / a}
          wrong:
            - value: h / a
              why: That is the slope at the third-quadrant zero of $r$, where the inner loop ends.
            - value: a / h
              why: That keeps the terms with $r$ and drops those with $r'$. At the origin it is $r$ that is zero.
            - value: -h
              why: That is $dr/d\theta$ at this moment. It cancels out of the slope.
        verify: 'R(t) = a + b*cos(t); T = root(R, 0, 2*pi); near(answer, slope(Y(t) = R(t)*sin(t), T) / slope(X(t) = R(t)*cos(t), T), 1e-4)'
        steps:
          - title: Find the angle at which the loop begins
            text: |
              The radius starts at @{a + b} and turns negative at its first zero. There $\cos\theta = @{frac(-a, b)}$, with $\theta$ in the second quadrant, so
              $$\sin\theta = \sqrt{1 - @{frac(a^2, b^2)}} = @{frac(h, b)}$$
          - title: Simplify the slope at the origin
            text: |
              With $r = 0$, only the terms with $r'$ remain, and $r' = -@{h}$ is not zero.
              $$\frac{dy}{dx} = \frac{r'\sin\theta}{r'\cos\theta} = \tan\theta$$
          - title: Evaluate the tangent
            text: |
              The sine and cosine are enough, without the angle itself.
              $$\frac{@{h}/@{b}}{-@{a}/@{b}} = @{frac(-h, a)}$$
        takeaway: A polar curve passes through the origin along the line whose angle makes $r$ zero.
      - id: leftmost-points
        title: The leftmost points of a curve
        skill: 3
        kind: chain
        variants:
          - {a: 4, b: 4}
          - {a: 6, b: 5}
          - {a: 4, b: 3}
        let:
          c: -a / (2 * b)
        prompt: |
          One vertical line is tangent to the polar curve $r = @{a} + @{b}\cos\theta$ at two different points, as shown. What is its equation?
        figures:
          - alt: A heart-shaped curve has a dent on its left side. A dashed vertical line touches it once above the dent and once below.
            plot: |
              x -7..14 "x" bare
              y -8..8 "y" bare
              axes equal nogrid
              polar @{a} + @{b}*cos(t)
              vline -@{a^2}/@{4 * b}
        choice:
          show: '$x = @{frac(it)}$'
          right: {value: -a^2 / (4 * b)}
          wrong:
            - value: b - a
              why: That passes through the point at $\theta = \pi$, where $r$ is least. The curve bulges farther left on either side.
            - value: c
              why: That is the value of $\cos\theta$ at the points of contact. It must be multiplied by $r$.
            - value: -a / 2
              why: That uses the points' distance from the origin. They lie off the axis, so $x$ is smaller in size.
        verify: 'X(t) = (a + b*cos(t))*cos(t); near(answer, X(argmin(X, 0, pi)), 1e-5)'
        steps:
          - title: Write x in terms of the angle
            text: |
              At a vertical tangent, $x$ momentarily stops changing.
              $$x = @{a}\cos\theta + @{b}\cos^2\theta$$
          - title: Set its derivative to zero
            text: |
              $$\frac{dx}{d\theta} = -\sin\theta\,(@{a} + @{2 * b}\cos\theta)$$
              The factor $\sin\theta$ gives the points on the $x$-axis. The other gives $\cos\theta = @{frac(c)}$, which holds at two mirror-image points.
          - title: Find x at those points
            text: |
              The radius there is $@{a} - @{a / 2} = @{a / 2}$.
              $$x = r\cos\theta = @{a / 2}\left(@{frac(c)}\right) = @{frac(-a^2, 4 * b)}$$
        takeaway: The leftmost points of a polar curve come from $dx/d\theta = 0$, not from $dr/d\theta = 0$.
  - id: polar-area
    title: Areas in Polar Coordinates
    cards:
      - title: Sweep out thin sectors
        text: |
          A thin sector of radius $r$ and angle $d\theta$ has area $\tfrac12 r^2\,d\theta$, so
          $$A = \frac12\int_\alpha^\beta r^2\,d\theta$$
          The limits must sweep the region **exactly once**. Squared sines and cosines are integrated with
          $$\begin{aligned} \cos^2 u &= \tfrac12(1 + \cos 2u) \\ \sin^2 u &= \tfrac12(1 - \cos 2u) \end{aligned}$$
          The circle $r = 2\sin\theta$ is complete after $0 \le \theta \le \pi$. Its area is $\int_0^\pi (1 - \cos 2\theta)\,d\theta = \pi$.
      - title: Follow a ray out from the origin
        text: |
          Set the two radii equal to find crossings, and check a sketch for any this misses, such as the origin. Then imagine a ray through the region.

          If it enters at one curve and leaves at the other, subtract the **squares** of the radii:
          $$A = \frac12\int_\alpha^\beta (R^2 - r^2)\,d\theta$$
          The shaded crescent has $R = 2\cos\theta$ and $r = 1$, from $-\pi/3$ to $\pi/3$. For a region **inside both** curves, the ray starts at the origin and stops at the nearer curve, so split at the crossing and add.
        figures:
          - alt: Two circles of radius 1 are centered at the origin and at (1, 0). Dashed rays to their crossings bound the shaded crescent inside the second and outside the first.
            plot: |
              x -1.5..2.5 "x" step=1
              y -1.2..1.2 "y" step=1
              axes equal nogrid
              shade sqrt(max(0, 1 - (x - 1)^2)), sqrt(max(0, 1 - x^2)) on=0.5..2 blue
              shade -sqrt(max(0, 1 - x^2)), -sqrt(max(0, 1 - (x - 1)^2)) on=0.5..2 blue
              polar 2*cos(t) on=0..pi blue
              polar 1 orange
              line 0.5,-0.866 0,0 0.5,0.866 dashed gray
    problems:
      - id: area-swept-by-spiral
        title: The area swept by a spiral
        skill: 5
        variants:
          - {k: 3, T: 2}
          - {k: 2, T: 3}
          - {k: 6, T: 1}
        prompt: |
          Find the area of the region bounded by the spiral $r = @{k}(\theta + 1)$ for $0 \le \theta \le @{T}$ and the rays $\theta = 0$ and $\theta = @{T}$. Angles are in radians.
        number:
          answer: k^2 * ((T + 1)^3 - 1) / 6
          slips:
            - value: k^2 * ((T + 1)^3 - 1) / 3
              why: That leaves out the $\tfrac12$ in the area of a sector.
            - value: k * (T^2 / 2 + T)
              why: That integrates $r$ as if the strips were rectangles. A sector's area depends on $r^2$.
        verify: 'near(answer, sumOf(s(j) = 0.5*k*(1 + T*j/500)*k*(1 + T*(j - 1)/500)*sin(T/500), 1, 500), 1e-4)'
        steps:
          - title: Write the area of a thin sector
            text: |
              It is $\tfrac12 r^2\,d\theta$, and the coefficient @{k} is squared too.
              $$\tfrac12 \cdot @{k^2}(\theta + 1)^2\,d\theta$$
          - title: Add the sectors between the rays
            text: |
              The rays give the limits, and the power rule divides by 3.
              $$A = \frac{@{k^2}}{6}\Big[(\theta + 1)^3\Big]_0^{@{T}}$$
          - title: Evaluate at both rays
            text: |
              The spiral does not start at the origin, so the lower limit contributes.
              $$A = \frac{@{k^2}}{6}(@{(T + 1)^3} - 1) = @{k^2 * ((T + 1)^3 - 1) / 6}$$
        takeaway: Polar area integrates half the square of the radius, because its pieces are sectors.
      - id: area-of-odd-rose
        title: The total area of a rose
        skill: 5
        kind: chain
        variants:
          - {a: 4, n: 3}
          - {a: 6, n: 5}
          - {a: 2, n: 3}
        prompt: |
          What is the total area enclosed by the polar curve $r = @{a}\sin(@{n}\theta)$?
        figures:
          - alt: A shaded rose with @{n} equal petals meeting at the origin.
            plot: |
              x @{-1.5 * a}..@{1.5 * a} "x" bare
              y @{-a - 0.3}..@{a + 0.3} "y" bare
              axes equal nogrid
              polar @{a}*sin(@{n}*t) on=0..pi fill
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: a^2 / 4}
          wrong:
            - value: a^2 / 2
              why: That integrates from 0 to $2\pi$, which traces every petal twice.
            - value: a^2 / (4 * n)
              why: That is the area of one petal, and there are @{n}.
            - value: a / 4
              why: That squares the sine but not its coefficient @{a}.
        verify: 'near(answer*pi, sumOf(s(j) = 0.5*max(0, a*sin(n*j*pi/300))^2*pi/300, 1, 600), 1e-3)'
        steps:
          - title: Find the limits for one petal
            text: |
              The radius is zero at $\theta = 0$, and next when $@{n}\theta = \pi$.
              $$A_1 = \frac12\int_0^{\pi/@{n}} @{a^2}\sin^2(@{n}\theta)\,d\theta$$
          - title: Lower the power and integrate
            text: |
              The squared sine equals $\tfrac12(1 - \cos @{2 * n}\theta)$, and $\sin @{2 * n}\theta$ is zero at both limits.
              $$\frac{@{a^2}}{4}\left[\theta - \frac{\sin @{2 * n}\theta}{@{2 * n}}\right]_0^{\pi/@{n}} = @{pifrac(a^2, 4 * n)}$$
          - title: Count the petals
            text: |
              The @{n} petals are congruent and do not overlap.
              $$@{n} \cdot @{pifrac(a^2, 4 * n)} = @{pifrac(a^2, 4)}$$
        takeaway: Find one petal's area and multiply, since a full turn of $\theta$ may trace a rose twice.
      - id: inside-circle-outside-cardioid
        title: Setting up an area between two curves
        skill: 6
        variants:
          - {a: 2}
          - {a: 3}
          - {a: 4}
        prompt: |
          Let $f = @{3 * a}\sin\theta$ and $g = @{a} + @{a}\sin\theta$. Which integral gives the area of the region $S$ inside the circle $r = f$ and outside the cardioid $r = g$?
        figures:
          - alt: A circle rises from the origin to height @{3 * a}, and a dashed cardioid to height @{2 * a}. Region S is the part of the circle above the cardioid.
            plot: |
              x @{-2.5 * a}..@{2.5 * a} "x" bare
              y @{-0.5 * a}..@{3.25 * a} "y" bare
              axes equal nogrid
              polar @{3 * a}*sin(t) on=0..pi blue
              polar @{a} + @{a}*sin(t) orange dashed
              text @{0.4 * a},@{2.4 * a} "S"
        choice:
          right: {value: '[1, 1/6, 1/2, 1]', text: '$\int_{\pi/6}^{\pi/2} (f^2 - g^2)\,d\theta$'}
          wrong:
            - value: '[1, 1/6, 1/2, 2]'
              text: $\int_{\pi/6}^{\pi/2} (f - g)^2\,d\theta$
              why: That squares the gap. One sector is removed from another, so each radius is squared separately.
            - value: '[0.5, 1/6, 1/2, 1]'
              text: $\frac12\int_{\pi/6}^{\pi/2} (f^2 - g^2)\,d\theta$
              why: That covers only the half of $S$ to the right of the $y$-axis.
            - value: '[0.5, 0, 1, 1]'
              text: $\frac12\int_0^{\pi} (f^2 - g^2)\,d\theta$
              why: That includes angles where the cardioid is the outer curve, and those count as negative area.
        verify: 'I(t) = answer[4] == 1 ? (3*a*sin(t))^2 - (a + a*sin(t))^2 : (2*a*sin(t) - a)^2; near(answer[1]*integrate(I, answer[2]*pi, answer[3]*pi), sumOf(s(j) = 0.5*max(0, (3*a*sin(j*pi/600))^2 - (a + a*sin(j*pi/600))^2)*pi/600, 1, 600), 1e-3)'
        steps:
          - title: Find the angles where the curves cross
            text: |
              Setting $f = g$ gives $@{2 * a}\sin\theta = @{a}$, so $\sin\theta = \tfrac12$. The circle is the outer curve from $\pi/6$ to $5\pi/6$.
          - title: Subtract the inner sectors from the outer ones
            text: |
              Each ray enters $S$ at the cardioid and leaves at the circle.
              $$A = \frac12\int_{\pi/6}^{5\pi/6} (f^2 - g^2)\,d\theta$$
          - title: Use the symmetry
            text: |
              The region is symmetric about the $y$-axis. Stopping at $\pi/2$ and doubling cancels the $\tfrac12$.
              $$A = \int_{\pi/6}^{\pi/2} (f^2 - g^2)\,d\theta$$
        takeaway: A polar area integral with no $\tfrac12$ in front may be right, if it covers half of a symmetric region.
      - id: area-of-inner-loop
        title: The area of an inner loop
        skill: 5
        kind: chain
        variants:
          - {a: 2}
          - {a: 4}
          - {a: 6}
        let:
          K: a^2
        prompt: |
          What is the area enclosed by the inner loop of $r = @{a} - @{2 * a}\cos\theta$?
        figures:
          - alt: A limaçon extends to the left of the origin. Its small inner loop, also left of the origin, is shaded.
            plot: |
              x @{-4 * a}..@{1.5 * a} "x" bare
              y @{-2 * a}..@{2 * a} "y" bare
              axes equal nogrid
              polar @{a} - @{2 * a}*cos(t) blue
              polar @{a} - @{2 * a}*cos(t) on=-pi/3..pi/3 fill blue
        choice:
          show: '$@{pifrac(it[1])} @{signed(it[2])}\sqrt{3}$'
          right: {value: '[K, -3*K/2]'}
          wrong:
            - value: '[K/2, -3*K/4]'
              why: That integrates only from 0 to $\pi/3$, which is half of the loop.
            - value: '[2*K, 3*K/2]'
              why: That integrates from $\pi/3$ to $5\pi/3$, where $r$ is positive. Those angles trace the outer loop.
            - value: '[2*K, -3*K]'
              why: That covers the whole loop but omits the $\tfrac12$ in the area formula.
        verify: 'near(answer[1]*pi + answer[2]*sqrt(3), sumOf(s(j) = 0.5*min(0, a - 2*a*cos(j*pi/300))^2*pi/300, 1, 600), 1e-3)'
        steps:
          - title: Find the angles that trace the loop
            text: |
              The radius is zero where $\cos\theta = \tfrac12$, and negative between $-\pi/3$ and $\pi/3$. Doubling the half from 0 to $\pi/3$ cancels the formula's $\tfrac12$.
              $$A = @{K}\int_0^{\pi/3} (1 - 2\cos\theta)^2\,d\theta$$
          - title: Expand and lower the power
            text: |
              Use $4\cos^2\theta = 2 + 2\cos 2\theta$.
              $$\begin{aligned} &1 - 4\cos\theta + 4\cos^2\theta \\ &= 3 - 4\cos\theta + 2\cos 2\theta \end{aligned}$$
          - title: Integrate and evaluate
            text: |
              The antiderivative $3\theta - 4\sin\theta + \sin 2\theta$ is zero at the lower limit.
              $$\begin{aligned} A &= @{K}\left(\pi - 2\sqrt{3} + \frac{\sqrt{3}}{2}\right) \\ &= @{K}\pi - @{3 * K / 2}\sqrt{3} \end{aligned}$$
        takeaway: The area formula works where $r$ is negative, since it squares the radius.
      - id: between-turns-of-spiral
        title: The area between two turns of a spiral
        skill: 6
        kind: chain
        variants:
          - {k: 2}
          - {k: 4}
          - {k: 6}
        prompt: |
          The spiral $r = @{k}\theta$ is shown for $0 \le \theta \le 5\pi/2$. Region $S$ lies in the first quadrant, between the spiral's two passes. What is its area?
        figures:
          - alt: A spiral leaves the origin, makes a full turn and crosses the first quadrant again. Region S is bounded by its two first-quadrant arcs and the axes.
            plot: |
              x @{-7 * k}..@{10 * k} "x" bare
              y @{-5.5 * k}..@{8.5 * k} "y" bare
              axes equal nogrid
              polar @{k}*t on=0..5*pi/2
              text @{3 * k},@{3.5 * k} "S"
        choice:
          show: '$@{frac(it)}\pi^3$'
          right: {value: 5 * k^2 / 4}
          wrong:
            - value: k^2
              why: That squares the constant gap $@{2 * k}\pi$ between the passes. The radii must be squared before subtracting.
            - value: 61 * k^2 / 48
              why: That is everything in the quadrant inside the outer pass. The part inside the first pass must be removed.
            - value: 5 * k^2 / 2
              why: That integrates the difference of the squared radii without halving it.
        verify: 'near(answer*pi^3, integrate(f(t) = (k*t)^2/2, 2*pi, 2.5*pi) - integrate(g(t) = (k*t)^2/2, 0, pi/2))'
        steps:
          - title: Find both radii along one ray
            text: |
              For $0 \le \theta \le \pi/2$, the spiral meets the ray at $r = @{k}\theta$, and again one full turn later, at $R = @{k}(\theta + 2\pi)$.
          - title: Subtract their squares
            text: |
              The $\theta^2$ terms cancel.
              $$R^2 - r^2 = @{k^2}(4\pi\theta + 4\pi^2)$$
          - title: Integrate across the quadrant
            text: |
              Halve the difference, as for any sector.
              $$\begin{aligned} A &= @{k^2}\Big[\pi\theta^2 + 2\pi^2\theta\Big]_0^{\pi/2} \\ &= @{k^2}\left(\frac{\pi^3}{4} + \pi^3\right) = @{5 * k^2 / 4}\pi^3 \end{aligned}$$
        takeaway: Two passes of one curve act as two curves, with $\theta$ replaced by $\theta + 2\pi$ in the later one.
      - id: inside-both-curves
        title: The region inside two curves
        skill: 6
        kind: chain
        variants:
          - {a: 2}
          - {a: 4}
          - {a: 6}
        let:
          K: a^2
        prompt: |
          What is the area of the region inside **both** the circle $r = @{a}$ and the cardioid $r = @{a} + @{a}\cos\theta$?
        figures:
          - alt: A dashed circle centered at the origin and a cardioid extending to the right cross on the y-axis. The region inside both is shaded.
            plot: |
              x @{-1.5 * a}..@{2.5 * a} "x" bare
              y @{-1.5 * a}..@{1.5 * a} "y" bare
              axes equal nogrid
              polar @{a} + @{a}*(cos(t) - abs(cos(t)))/2 fill gray thin
              polar @{a} orange dashed
              polar @{a} + @{a}*cos(t) blue
        choice:
          show: '$@{pifrac(it[1])} @{signed(it[2])}$'
          right: {value: '[5*K/4, -2*K]'}
          wrong:
            - value: '[5*K/4, 2*K]'
              why: That follows the farther curve on each side, which gives the region inside at least one of them.
            - value: '[K/4, 2*K]'
              why: That subtracts the squared radii, which gives the region inside the cardioid but outside the circle.
            - value: '[3*K/4, -2*K]'
              why: That is only the part left of the $y$-axis. The half disk on the right is inside both curves too.
        verify: 'near(answer[1]*pi + answer[2], sumOf(s(j) = 0.5*min(a, a + a*cos(j*pi/300))^2*pi/300, 1, 600), 1e-3)'
        steps:
          - title: Decide which curve is nearer in each direction
            text: |
              The curves cross where $\cos\theta = 0$, on the $y$-axis. To the right of it a ray meets the circle first, and to the left it meets the cardioid first.
          - title: Find the area on the right
            text: |
              This part is half of a disk.
              $$\tfrac12\pi(@{a})^2 = @{K / 2}\pi$$
          - title: Find the area on the left
            text: |
              Double the part from $\pi/2$ to $\pi$, which cancels the $\tfrac12$. The square $(1 + \cos\theta)^2$ equals $\tfrac32 + 2\cos\theta + \tfrac12\cos 2\theta$.
              $$\begin{aligned} &@{K}\left[\frac{3\theta}{2} + 2\sin\theta + \frac{\sin 2\theta}{4}\right]_{\pi/2}^{\pi} \\ &= @{3 * K / 4}\pi - @{2 * K} \end{aligned}$$
          - title: Add the two parts
            text: |
              They lie on opposite sides of the axis, so nothing is counted twice.
              $$\begin{aligned} A &= @{K / 2}\pi + @{3 * K / 4}\pi - @{2 * K} \\ &= @{5 * K / 4}\pi - @{2 * K} \end{aligned}$$
        takeaway: For the region inside both curves, integrate whichever radius is smaller and add the pieces.
