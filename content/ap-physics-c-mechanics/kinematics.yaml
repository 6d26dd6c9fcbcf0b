skills:
  - Combine vectors given in unit vector notation
  - Get velocity and acceleration by differentiating
  - Integrate a changing acceleration from its initial conditions
  - Read slopes and areas from curved motion graphs
  - Change between reference frames that move in a plane
  - Treat motion in a plane one component at a time
lessons:
  - id: calculus-on-a-line
    title: Calculus Along a Line
    cards:
      - title: Differentiate to go down the ladder
        text: |
          Velocity is the rate of change of position, and acceleration is the rate of change of velocity.
          $$v = \frac{dx}{dt} \qquad a = \frac{dv}{dt}$$
          An object **speeds up** when $v$ and $a$ have the same sign, and slows when their signs differ. It turns around where $v$ changes sign.

          For $x = 8t - t^2$ in SI units, $v = 8 - 2t$ and $a = -2$. The object slows until 4 s, turns around, and then speeds up.
      - title: Integrate to climb back
        text: |
          The familiar equations such as $v = v_0 + at$ hold only for constant acceleration. Otherwise integrate, and add the starting value each time.
          $$v = v_0 + \int_0^t a\,dt$$
          $$x = x_0 + \int_0^t v\,dt$$
          With $a = 12t^2$, $v_0 = 5$ and $x_0 = 0$, this gives $v = 5 + 4t^3$ and $x = 5t + t^4$. The integral of velocity is displacement. For **distance**, split the trip wherever it reverses and add the sizes of the pieces.
      - title: When velocity depends on position
        text: |
          Sometimes you know the velocity at each place instead of at each time. The slope $dv/dx$ is then the change per meter, and it is not the acceleration. The chain rule supplies the meters per second.
          $$a = \frac{dv}{dx}\,\frac{dx}{dt} = v\,\frac{dv}{dx}$$
          For example, $v = 6\sqrt{x}$ has $dv/dx = 3/\sqrt{x}$, so the acceleration is a constant 18 in SI units.
    problems:
      - id: acceleration-at-turnaround
        title: Acceleration at a turning point
        skill: 2
        variants:
          - {c: 1, p: 27}
          - {c: 2, p: 96}
          - {c: 3, p: 81}
        let:
          T: sqrt(p / (3 * c))
        prompt: |
          For $t \ge 0$, a particle's position is $x = @{poly([c, 0, -p, 5], "t")}$, with $x$ in meters and $t$ in seconds. What is its acceleration at the instant when it reverses direction?
        number:
          answer: 6 * c * T
          unit: m/s²
          slips:
            - value: '0'
              why: The velocity is zero at that instant, but it is passing from negative to positive, so it is still changing.
            - value: p / T
              why: That is the average acceleration over the first @{T} s. The acceleration grows throughout that time.
        verify: 'X(t) = c * t^3 - p * t + 5; near(answer, slope(X, argmin(X, 0, 10), 2), 0.001)'
        steps:
          - title: Differentiate the position
            text: |
              A reversal is a change in the sign of the velocity, so we need the velocity function.
              $$v = \frac{dx}{dt} = @{3 * c}t^2 - @{p}$$
          - title: Find when the velocity changes sign
            text: |
              Set $v = 0$ and keep the positive root.
              $$t = \sqrt{\frac{@{p}}{@{3 * c}}} = @{T}\ \text{s}$$
          - title: Differentiate again before substituting
            text: |
              The acceleration is $dv/dt = @{6 * c}t$, so at that instant
              $$a = @{6 * c}(@{T}) = @{6 * c * T}\ \text{m/s}^2$$
        takeaway: Use the velocity to find when a reversal happens, and its derivative to find the acceleration there.
      - id: ramping-acceleration
        title: Displacement under a growing acceleration
        skill: 3
        variants:
          - {k: 3, u: 5, T: 2}
          - {k: 2, u: 4, T: 3}
          - {k: 1.5, u: 3, T: 4}
        prompt: |
          A sled on a straight track has a velocity of $+@{u}$ m/s at $t = 0$. Its acceleration is $a = kt$, where $k = @{k}$ m/s³. What is its displacement from $t = 0$ to $t = @{T}$ s?
        choice:
          show: '@{it} m'
          right: {value: u * T + k * T^3 / 6}
          wrong:
            - value: k * T^3 / 6
              why: That drops the constant of integration, which is the starting velocity of @{u} m/s.
            - value: u * T + k * T^3 / 2
              why: That puts the final acceleration into $\tfrac12 at^2$, as if it had acted from the start.
            - value: u * T + k * T^3 / 4
              why: That puts the average acceleration into $\tfrac12 at^2$. Most of the speed is gained late, so it adds less distance.
        verify: 's = ode(f(t, y) = [y[2], k * t], 0, [0, u], T); near(answer, s[1], 0.0001)'
        steps:
          - title: Integrate the acceleration
            text: |
              The acceleration is not constant, so build the velocity from its starting value.
              $$v = v_0 + \int_0^t kt\,dt = v_0 + \tfrac12 kt^2$$
          - title: Integrate the velocity
            text: |
              Each power of $t$ rises by one more.
              $$\Delta x = v_0t + \tfrac16 kt^3$$
          - title: Evaluate at the end of the interval
            text: |
              The first term is the coasting distance, and the second is what the acceleration adds.
              $$@{u}(@{T}) + \tfrac16(@{k})(@{T})^3 = @{u * T + k * T^3 / 6}\ \text{m}$$
        takeaway: When acceleration depends on time, integrate twice and include the initial velocity.
      - id: when-speeding-up
        title: When a particle gains speed
        skill: 2
        kind: chain
        prompt: |
          A particle's position is $x = t^3 - 9t^2 + 24t$, with $x$ in meters and $t$ in seconds. For $t > 0$, which of the following gives all the times at which its **speed** is increasing?
        choice:
          right: $2 < t < 3$ and $t > 4$
          wrong:
            - text: $t > 3$ only
              why: That is when the acceleration is positive. From 3 s to 4 s the velocity is negative, so the particle is slowing.
            - text: $0 < t < 2$ and $t > 4$
              why: That is when the velocity is positive, which gives the direction of motion and not the change in speed.
            - text: $t > 4$ only
              why: That requires both velocity and acceleration to be positive. Speed also grows when both are negative.
        verify: 'X(t) = t^3 - 9 * t^2 + 24 * t; up(t) = abs(slope(X, t + 0.01)) > abs(slope(X, t)); not up(1) and up(2.5) and not up(3.5) and up(5) and answer == "$2 < t < 3$ and $t > 4$"'
        steps:
          - title: Find the sign of the velocity
            text: |
              Differentiate and factor.
              $$\begin{aligned} v &= 3t^2 - 18t + 24 \\ &= 3(t - 2)(t - 4) \end{aligned}$$
              It is negative only between 2 s and 4 s.
          - title: Find the sign of the acceleration
            text: |
              Differentiating again gives $a = 6t - 18$, which is negative before 3 s and positive after.
          - title: Look for matching signs
            text: |
              Speed grows when the acceleration points along the velocity. Both are negative from 2 s to 3 s, and both are positive after 4 s.
        takeaway: Speed increases when velocity and acceleration share a sign, whichever sign that is.
      - id: distance-with-reversal
        title: Total distance from a velocity function
        skill: 3
        kind: chain
        variants:
          - {p: 2, T: 3}
          - {p: 1, T: 3}
          - {p: 3, T: 4}
        let:
          back: 2 * p^3
          net: T^3 - 3 * p^2 * T
        prompt: |
          A cart's velocity along a track is $v = 3t^2 - @{3 * p^2}$, with $v$ in meters per second and $t$ in seconds. What total distance does it travel from $t = 0$ to $t = @{T}$ s?
        choice:
          show: '@{it} m'
          right: {value: net + 2 * back}
          wrong:
            - value: abs(net)
              why: That is the size of the displacement, in which the backward and forward legs partly cancel.
            - value: back
              why: That is only the backward leg, which ends at @{p} s.
            - value: net + back
              why: That is only the forward leg, which begins at @{p} s.
        verify: near(answer, integrate(f(t) = abs(3 * t^2 - 3 * p^2), 0, T), 0.001)
        steps:
          - title: Check whether the cart reverses
            text: |
              The velocity is zero when $t^2 = @{p^2}$. The cart moves backward until @{p} s and forward after that.
          - title: Find its position at the key times
            text: |
              Measured from the start, integrating gives $x = t^3 - @{3 * p^2}t$. The cart is at $@{-back}$ m when it turns and at $@{net}$ m when $t = @{T}$ s.
          - title: Add the lengths of the two legs
            text: |
              The backward leg is @{back} m long. The forward leg is $@{net} - (@{-back}) = @{net + back}$ m.
              $$@{back} + @{net + back} = @{net + 2 * back}\ \text{m}$$
        takeaway: For distance, split the integral of velocity at every reversal and add the sizes.
      - id: fading-acceleration
        title: Distance under a fading acceleration
        skill: 3
        kind: chain
        prompt: |
          A sprinter starts from rest at $t = 0$. Her acceleration is modeled by $a = a_0e^{-t/\tau}$, where $a_0$ and $\tau$ are positive constants. How far has she run at $t = \tau$?
        choice:
          right: $a_0\tau^2/e$
          wrong:
            - text: $a_0\tau^2(1 - 1/e)$
              why: That multiplies her speed at $t = \tau$ by the whole time, but she was slower at every earlier moment.
            - text: $a_0\tau^2/(2e)$
              why: That puts her final acceleration into $\tfrac12 at^2$. It was greater at every earlier moment.
            - text: $a_0\tau^2(1 + 1/e)$
              why: That evaluates the position integral at its upper limit only. The exponential is not zero at $t = 0$.
        verify: 's = ode(f(t, y) = [y[2], 7 * exp(-t / 1.5)], 0, [0, 0], 1.5); near(s[1], 7 * 1.5^2 / e, 0.0001) and answer == "$a_0\tau^2/e$"'
        steps:
          - title: Integrate from rest to get the velocity
            text: |
              An antiderivative of the acceleration is $-a_0\tau e^{-t/\tau}$. Subtracting its value at $t = 0$ makes the velocity start at zero.
              $$v = a_0\tau\left(1 - e^{-t/\tau}\right)$$
          - title: Integrate again to get the position
            text: |
              Integrating the negative exponential flips its sign and brings out another $\tau$.
              $$x = a_0\tau\Big[t + \tau e^{-t/\tau}\Big]_0^{\tau}$$
          - title: Evaluate at both limits
            text: |
              The bracket is $\tau + \tau/e$ at the top and $\tau$ at the bottom.
              $$x = a_0\tau \cdot \frac{\tau}{e} = \frac{a_0\tau^2}{e}$$
              That is less than the $\tfrac12 a_0\tau^2$ that an undiminished acceleration would give.
        takeaway: An exponential is not zero at time zero, so the lower limit of its integral always matters.
      - id: velocity-given-by-position
        title: A velocity that depends on place
        skill: 2
        kind: chain
        variants:
          - {C: 12, d: 2}
          - {C: 36, d: 3}
          - {C: 20, d: 5}
        let:
          v: C / d
        prompt: |
          Over part of its path, a probe moving through a gel along the $x$-axis has the velocity $v = C/x$, where $C = @{C}$ m²/s. What is its acceleration at $x = @{d}$ m, which is in that part?
        choice:
          show: '$@{round(it, 2)}$ m/s²'
          right: {value: -C^2 / d^3}
          wrong:
            - value: -C / d^2
              why: That is $dv/dx$, the change in velocity per meter. It must be multiplied by the meters covered per second.
            - value: C^2 / d^3
              why: That divides $v$ by the time $x/v$, as if the probe had gained its speed from rest. Its speed falls as $x$ grows.
            - value: -C^2 / (2 * d^3)
              why: That takes the size from $v^2 = 2ax$, which holds only for a constant acceleration.
        verify: 'h = 0.00001; near(answer, (C / ode(f(t, y) = C / y, 0, d, h) - C / d) / h, 0.002)'
        steps:
          - title: Link a change in place to a change in time
            text: |
              Acceleration is a time derivative, but $v$ is given in terms of $x$. The chain rule connects them.
              $$a = \frac{dv}{dx}\,\frac{dx}{dt} = v\,\frac{dv}{dx}$$
          - title: Differentiate with respect to position
            text: |
              The derivative of $C/x$ is $-C/x^2$, so
              $$a = \frac{C}{x}\left(-\frac{C}{x^2}\right) = -\frac{C^2}{x^3}$$
          - title: Substitute the position
            text: |
              The result is negative because the probe slows as it advances.
              $$a = -\frac{@{C}^2}{@{d}^3} = @{-C^2 / d^3}\ \text{m/s}^2$$
        takeaway: If velocity is a function of position, acceleration is the velocity times that function's slope.
  - id: curved-graphs
    title: Curved Motion Graphs
    cards:
      - title: Tangents and areas
        text: |
          On a curved velocity graph, the acceleration at an instant is the slope of the **tangent** there. The slope of a chord between two points is only the average acceleration.

          The **area** under the curve is the displacement, and dividing it by the time gives the average velocity. Here $v = t^2$. The tangent at 2 s has a slope of 4 m/s², and the area up to 3 s is $3^3/3 = 9$ m. The average velocity is 3 m/s.
        figures:
          - alt: Velocity follows the parabola t squared up to 9 m/s at 3 s, with the area shaded. A dashed tangent touches it at 2 s.
            plot: |
              x 0..3 "t (s)" step=1
              y 0..10 "v (m/s)" step=2
              axes height=130
              fn x^2 fill
              line 1,0 3,8 dashed orange
              point 2,4
      - title: Turn a graph into a function
        text: |
          One area takes you from acceleration to velocity. Reaching position takes a second integration, and for that it helps to write the graph's equation. A line from the origin to 6 m/s² at 3 s is $a = 2t$.

          The reverse trick tests a model. If you expect $x = Ct^n$, plot $x$ against $t^n$. The data should then lie on a straight line through the origin, and its slope is the constant $C$.
    problems:
      - id: rank-tangent-slopes
        title: Ranking accelerations on a curve
        skill: 4
        prompt: |
          The graph shows the velocity of a drone that flies along a straight line. Order the marked instants by acceleration, from most negative to most positive.
        figures:
          - alt: A wave-shaped velocity curve. It rises steeply through P, peaks at Q, falls steeply through R, and is rising gently at S, just after its lowest point.
            plot: |
              x 0..8 "t (s)" step=1
              y 0..10 "v (m/s)" step=2
              fn 5 + 3.5*sin(pi*x/4)
              point 0.5,6.339 "P" below-right
              point 2,8.5 "Q" above
              point 4,5 "R" above-right
              point 6.5,1.766 "S" below-right
        order:
          - text: Instant R
            why: It is the only marked point where the curve slopes downward.
          - text: Instant Q
            why: The velocity is greatest here, but the tangent is level, so the acceleration is zero.
          - text: Instant S
            why: The curve has just begun to rise, so the acceleration is small and positive.
          - text: Instant P
            why: The curve rises more steeply here than at S.
        steps:
          - title: Decide which feature shows acceleration
            text: |
              Acceleration is $dv/dt$, the slope of the tangent. The height of a point plays no part.
          - title: Sort the slopes by sign
            text: |
              The tangent slopes down at R, is level at Q, and slopes up at both P and S.
          - title: Compare the two rising tangents
            text: |
              S is close to the bottom of a trough, where the curve is still nearly flat. P is on a steep climb. The order is R, Q, S, P.
        takeaway: A velocity graph's peak has zero acceleration, and its steepest parts have the most.
      - id: slope-of-a-tangent
        title: Acceleration from a drawn tangent
        skill: 4
        variants:
          - {b: 4, w: 12}
          - {b: 6, w: 10}
          - {b: 8, w: 14}
        let:
          s: (w - b) / 4
          n: (w - b) / w
        prompt: |
          The solid curve shows the velocity of a boat that starts from rest. The dashed line is tangent to it at $t = 4$ s. What is the boat's acceleration at that instant?
        figures:
          - alt: A velocity curve rises from the origin and flattens, passing through @{w} m/s at 4 s. Its tangent there runs from @{b} m/s at 0 s to @{2 * w - b} m/s at 8 s.
            plot: |
              x 0..8 "t (s)" step=1
              y 0..20 "v (m/s)" step=2
              axes height=200
              fn @{w}*(x/4)/(@{n} + (1 - @{n})*x/4)
              line 0,@{b} 8,@{2 * w - b} dashed orange
              point 4,@{w}
        number:
          answer: s
          unit: m/s²
          slips:
            - value: w / 4
              why: That is the slope of the chord from the origin, which is the average acceleration over the first 4 s.
            - value: (2 * w - b) / 8
              why: That divides the tangent's final height by 8 s, but the tangent starts at @{b} m/s and not at zero.
        verify: 'q = 1 - b / w; near(answer, slope(f(t) = w * t / (4 * q + (1 - q) * t), 4), 0.0001)'
        steps:
          - title: Choose the line whose slope is wanted
            text: |
              At 4 s the curve and its tangent rise at the same rate. The tangent is straight, so any two of its points give that rate.
          - title: Read two well-separated points
            text: |
              The dashed line is at @{b} m/s when $t = 0$ and at @{2 * w - b} m/s when $t = 8$ s.
          - title: Divide rise by run
            text: |
              $$a = \frac{@{2 * w - b} - @{b}}{8} = @{s}\ \text{m/s}^2$$
              This is below the average of @{w / 4} m/s² for the first 4 s, as a flattening curve requires.
        takeaway: An instantaneous acceleration comes from two points on the tangent, not from the origin and a point on the curve.
      - id: average-under-a-sagging-curve
        title: Average velocity under a curve
        skill: 4
        prompt: |
          A train's velocity rises from $v_1$ to $v_2$ as shown. How does its average velocity over this interval compare with the midpoint value $(v_1 + v_2)/2$, and why?
        figures:
          - alt: A velocity curve starts level at v1 and bends upward ever more steeply to v2 at time T.
            plot: |
              x 0..5 "t" bare
              y 0..10 "v" bare
              axes nogrid height=140
              fn 2 + 7*(x/4)^3 on=0..4
              guide 4,9 "T" "v_2"
              ytick 2 "v_1"
        choice:
          right: Less, since the curve lies below the chord joining its ends
          wrong:
            - text: Greater, since the acceleration increases throughout the interval
              why: A growing acceleration delivers most of the speed late, so the train spends most of the time moving slowly.
            - text: Equal, since an average depends only on the two end values
              why: That is true of average acceleration. Average velocity depends on the whole area under the curve.
            - text: Less, since the acceleration decreases throughout the interval
              why: The comparison is right, but the curve gets steeper, so the acceleration is increasing.
        steps:
          - title: Express the average through an area
            text: |
              Average velocity is displacement over time, which is the area under the curve divided by $T$.
          - title: Find a graph whose average is the midpoint value
            text: |
              A straight chord from $v_1$ to $v_2$ encloses a trapezoid, whose area is $T(v_1 + v_2)/2$.
          - title: Compare the two areas
            text: |
              The train's curve sags below that chord everywhere between the ends. It encloses less area in the same time, so its average velocity is less.
        takeaway: The mean of the first and last velocities is a safe average only when the velocity graph is straight.
      - id: parabolic-velocity-arch
        title: Distance under a parabolic arch
        skill: 4
        kind: chain
        variants:
          - {V: 6, T: 8}
          - {V: 3, T: 10}
          - {V: 4, T: 6}
        prompt: |
          An elevator's velocity between two stops follows the parabola shown. How far apart are the stops?
        figures:
          - alt: A parabola rises from zero at 0 s to a peak of @{V} m/s at @{T / 2} s and returns to zero at @{T} s.
            plot: |
              x 0..10 "t (s)" step=1
              y 0..7 "v (m/s)" step=1
              fn 4*@{V}*x*(@{T} - x)/@{T}^2 on=0..@{T}
        choice:
          show: '@{it} m'
          right: {value: 2 * V * T / 3}
          wrong:
            - value: V * T / 2
              why: That is the area of a triangle with the same peak. The parabola bulges outside that triangle.
            - value: V * T
              why: That keeps the peak speed for the whole trip.
            - value: V * T / 3
              why: That is the area only as far as the peak. The elevator keeps moving forward while it slows.
        verify: near(answer, integrate(f(t) = V * (1 - (2 * t / T)^2), -T / 2, T / 2))
        steps:
          - title: Write an equation for the curve
            text: |
              A parabola with zeros at 0 and $T$ is a multiple of $t(T - t)$. That product peaks at $T^2/4$, so a peak speed $V$ needs
              $$v = \frac{4V}{T^2}\,(Tt - t^2)$$
          - title: Integrate over the trip
            text: |
              The distance is the area under the whole arch.
              $$\frac{4V}{T^2}\left(\frac{T^3}{2} - \frac{T^3}{3}\right) = \tfrac23 VT$$
          - title: Read the peak and the duration
            text: |
              The graph gives $V = @{V}$ m/s and $T = @{T}$ s.
              $$\tfrac23(@{V})(@{T}) = @{2 * V * T / 3}\ \text{m}$$
        takeaway: A parabolic arch fills two thirds of the rectangle around it.
      - id: position-against-time-cubed
        title: Acceleration from a straightened graph
        skill: 2
        kind: chain
        variants:
          - {X: 4, T: 2}
          - {X: 6, T: 2}
          - {X: 2, T: 1.5}
        let:
          C: X / 8
        prompt: |
          Students track a cart that starts from rest at $x = 0$. They find that a graph of its position against the **cube** of the time is the straight line shown. What is the cart's acceleration at $t = @{T}$ s?
        figures:
          - alt: Position against time cubed is a straight line from the origin to @{X} m at 8 seconds cubed.
            plot: |
              x 0..8 "t^3 (s³)" step=1
              y 0..7 "x (m)" step=1
              line 0,0 8,@{X}
              scatter 2,@{X / 4} 4,@{X / 2} 6,@{3 * X / 4} 8,@{X}
        choice:
          show: '@{round(it, 2)} m/s²'
          right: {value: 6 * C * T}
          wrong:
            - value: '0'
              why: A straight line means constant velocity only when position is plotted against time itself.
            - value: 2 * C
              why: That doubles the slope, which gives the acceleration on a graph of position against time squared.
            - value: 2 * C * T
              why: That solves $x = \tfrac12 at^2$ at this instant, but the acceleration is not constant.
        verify: near(answer, slope(f(t) = X * (t / 2)^3, T, 2), 0.001)
        steps:
          - title: Turn the line into a position function
            text: |
              A line through the origin means $x = Ct^3$, where $C$ is its slope.
              $$C = \frac{@{X}}{8} = @{C}\ \text{m/s}^3$$
          - title: Differentiate twice with respect to time
            text: |
              The velocity is $3Ct^2$, so the acceleration is $6Ct$. It grows steadily.
          - title: Substitute the time, not its cube
            text: |
              The formula is in terms of $t$ itself.
              $$a = 6 \times @{C} \times @{T} = @{6 * C * T}\ \text{m/s}^2$$
        takeaway: A straightened graph gives you a function, and its derivatives give the motion.
      - id: falling-acceleration-line
        title: Position at the greatest velocity
        skill: 3
        kind: chain
        variants:
          - {A: 6, T: 4}
          - {A: 4, T: 3}
          - {A: 6, T: 5}
        prompt: |
          A particle starts from rest at $x = 0$ and moves along the $x$-axis with the acceleration shown. Where is it when its velocity is greatest?
        figures:
          - alt: Acceleration falls in a straight line from @{A} m/s² at 0 s, through zero at @{T} s, and is negative until 6 s.
            plot: |
              x 0..6 "t (s)" step=1
              y -4..8 "a (m/s²)" step=2
              line 0,@{A} 6,@{A * (1 - 6 / T)}
        choice:
          show: '$x = @{round(it, 1)}$ m'
          right: {value: A * T^2 / 3}
          wrong:
            - value: A * T^2 / 4
              why: That averages the first and greatest velocities. The velocity graph is an arch, so its average is higher.
            - value: A * T^2 / 2
              why: That keeps the acceleration at @{A} m/s² for the whole @{T} s.
            - value: A * T / 2
              why: That is the area under the acceleration graph, which is the greatest velocity and not a position.
        verify: 's = ode(f(t, y) = [y[2], A * (1 - t / T)], 0, [0, 0], T); near(answer, s[1], 0.0001)'
        steps:
          - title: Find when the velocity peaks
            text: |
              Velocity grows for as long as the acceleration is positive, which is until $t = @{T}$ s.
          - title: Write the line and integrate it
            text: |
              In SI units the line is $a = @{A} - @{frac(A, T)}t$. Starting from rest,
              $$v = @{A}t - @{frac(A, 2 * T)}t^2$$
          - title: Integrate the velocity up to the peak
            text: |
              The position is $x = @{A / 2}t^2 - @{frac(A, 6 * T)}t^3$. At @{T} s,
              $$x = @{A * T^2 / 2} - @{A * T^2 / 6} = @{A * T^2 / 3}\ \text{m}$$
        takeaway: Velocity peaks where acceleration crosses zero, and position takes two integrations from there.
  - id: vectors-and-planes
    title: Vectors, Frames and Planar Motion
    cards:
      - title: Components do not mix
        text: |
          The unit vectors $\hat{i}$ and $\hat{j}$ point along $x$ and $y$. Add, scale, differentiate or integrate each component separately, and find a magnitude only at the end.

          In SI units, $\vec r = 3t\,\hat{i} + t^2\,\hat{j}$ has $\vec v = 3\,\hat{i} + 2t\,\hat{j}$. At 2 s the speed is $\sqrt{3^2 + 4^2} = 5$ m/s.

          A projectile is the special case with no horizontal acceleration and a downward acceleration $g$. Time is the one quantity that the two components share.
      - title: Subtract the observer's velocity
        text: |
          The velocity of A as seen from B is
          $$\vec v_{AB} = \vec v_A - \vec v_B$$
          where both velocities on the right are measured from the ground. Rain that falls straight down at 8 m/s, seen from a bus moving east at 6 m/s, moves 8 m/s down and 6 m/s west.

          Working in the frame of one body is often a shortcut. That body stands still, and if both velocities are constant, the other moves along a straight line.
        figures:
          - alt: A downward arrow of 8 m/s followed by a westward arrow of 6 m/s adds to a slanted arrow of 10 m/s.
            diagram: |
              arrow 6,8 6,0 "8 m/s" blue mid right
              arrow 6,0 0,0 "6 m/s" orange mid below
              arrow 6,8 0,0 "10 m/s" green mid above-left
              height 140
    problems:
      - id: magnitude-of-a-combination
        title: The size of a vector combination
        skill: 1
        variants:
          - {a: 4, b: 2, c: 2, d: -4}
          - {a: 4, b: 5, c: 3, d: -2}
          - {a: 5, b: 5, c: 2, d: -5}
        let:
          p: 2 * a - c
          q: 2 * b - d
        prompt: |
          Two displacements, in meters, are $\vec A = @{a}\hat{i} + @{b}\hat{j}$ and $\vec B = @{c}\hat{i} @{signed(d)}\hat{j}$. What is the magnitude of $2\vec A - \vec B$?
        choice:
          show: '@{fix(it, 1)} m'
          right: {value: 'hypot(p, q)'}
          wrong:
            - value: 2 * hypot(a, b) - hypot(c, d)
              why: That subtracts magnitudes, which works only for vectors that point the same way.
            - value: p + q
              why: That adds the two components of the result, but they are perpendicular.
            - value: hypot(p, 2 * b + d)
              why: That loses a sign. Subtracting the negative $y$-component of $\vec B$ increases the result.
        verify: near(answer^2, 4 * (a^2 + b^2) + c^2 + d^2 - 4 * (a * c + b * d))
        steps:
          - title: Combine the components along x
            text: |
              Doubling a vector doubles each component, so the result has $2(@{a}) - @{c} = @{p}$ m along $x$.
          - title: Combine the components along y
            text: |
              The component being subtracted is negative: $2(@{b}) - (@{d}) = @{q}$ m.
          - title: Find the length of the result
            text: |
              The components are the legs of a right triangle.
              $$\sqrt{@{p}^2 + @{q}^2} = @{hypot(p, q)}\ \text{m}$$
        takeaway: Combine vectors component by component, and take the magnitude last.
      - id: moving-parallel-to-an-axis
        title: Speed when the heading is along one axis
        skill: 1
        kind: chain
        variants:
          - {u: 6, w: 2, p: 2, q: 4}
          - {u: 12, w: 5, p: 3, q: 2}
          - {u: 8, w: 3, p: 4, q: 6}
        let:
          T: u / p
        prompt: |
          At $t = 0$, a puck has the velocity $(@{u}\hat{i} - @{w}\hat{j})$ m/s. Its acceleration is a constant $(-@{p}\hat{i} + @{q}\hat{j})$ m/s². What is its speed at the instant when it moves parallel to the $y$-axis?
        choice:
          show: '@{fix(it, 1)} m/s'
          right: {value: q * T - w}
          wrong:
            - value: q * T
              why: That is the change in the $y$-component, which started at $-@{w}$ m/s and not at zero.
            - value: q * T + w
              why: That takes the starting $y$-component to be positive. It opposes the acceleration at first.
            - value: u - p * w / q
              why: That sets the $y$-component to zero, which is when the puck moves parallel to the $x$-axis.
        verify: 'V(t) = [u, -w] + t * [-p, q]; t1 = root(f(t) = V(t) * [1, 0], 0, 20); near(answer, norm(V(t1)))'
        steps:
          - title: Translate the direction into a component
            text: |
              Moving parallel to the $y$-axis means that the velocity has no $x$-component.
          - title: Find when that happens
            text: |
              The $x$-component is $@{u} - @{p}t$, which is zero at $t = @{T}$ s.
          - title: Evaluate the other component
            text: |
              It is now the whole velocity, so its size is the speed.
              $$v_y = -@{w} + @{q}(@{T}) = @{q * T - w}\ \text{m/s}$$
        takeaway: A statement about direction is a condition on one component, and it fixes the time for the other.
      - id: bead-on-a-parabola
        title: Acceleration along a curved guide
        skill: 6
        kind: chain
        prompt: |
          A bead is driven along a wire bent into the curve $y = cx^2$, where $c$ is a positive constant. The $x$-component of its velocity has the constant value $u$. What is the magnitude of its acceleration as it passes $x = d$?
        figures:
          - alt: A bead on the rising side of an upward-opening parabola, above the position d.
            plot: |
              x -1..3 "x" bare
              y 0..5 "y" bare
              axes nogrid height=130
              fn 0.55*x^2
              line 2,0 2,2.2 dashed gray
              xtick 2 "d"
              point 2,2.2
        choice:
          right: $2cu^2$
          wrong:
            - text: Zero
              why: Only the $x$-component of velocity is constant. The $y$-component grows as the wire steepens.
            - text: $2cud$
              why: That is the $y$-component of the velocity, found by differentiating only once.
            - text: $cu^2$
              why: That reads the coefficient of $t^2$ in the height as the acceleration. The coefficient is half of it.
        verify: 'near(slope(f(t) = 0.7 * (3 * t)^2, 1.3, 2), 2 * 0.7 * 9, 0.001) and answer == "$2cu^2$"'
        steps:
          - title: Write both coordinates in terms of time
            text: |
              Start the clock at the origin, so that $x = ut$. The wire then fixes the other coordinate.
              $$y = c(ut)^2 = cu^2t^2$$
          - title: Differentiate each coordinate twice
            text: |
              The velocity has components $u$ and $2cu^2t$, so
              $$a_x = 0 \qquad a_y = 2cu^2$$
          - title: Combine the components
            text: |
              The magnitude is $2cu^2$ at every point, so $d$ drops out. This is projectile motion turned upside down.
        takeaway: Put the known coordinate into the equation of the path to get the other coordinate as a function of time.
      - id: wind-from-two-rides
        title: The true wind from two observations
        skill: 5
        kind: chain
        variants:
          - {u: 3, w: 7}
          - {u: 2, w: 8}
          - {u: 6, w: 10}
        prompt: |
          A cyclist riding east at @{u} m/s feels a steady wind that seems to come from due north. When she rides east at @{w} m/s, the same wind seems to come from exactly northeast. What is the wind's speed relative to the ground?
        choice:
          show: '@{fix(it, 1)} m/s'
          right: {value: 'hypot(u, w - u)'}
          wrong:
            - value: w - u
              why: That is only the southward component. The air also moves east, keeping pace with her slower ride.
            - value: sqrt(2) * (w - u)
              why: That is the speed of the air relative to her on the faster ride.
            - value: hypot(u, w)
              why: That sets the southward component equal to her full @{w} m/s, instead of to the headwind that she feels.
        verify: 'south = sqrt(abs(answer^2 - u^2)); near(atan2d(south, w - u), 45)'
        steps:
          - title: Use the slower ride to fix one component
            text: |
              She feels no east-west wind, so the air must be moving east exactly as fast as she is, at @{u} m/s.
          - title: Use the faster ride to fix the other
            text: |
              Relative to her, the air now moves west at $@{w} - @{u} = @{w - u}$ m/s. A wind from the northeast has equal westward and southward parts, so it moves south at @{w - u} m/s. Her eastward motion does not alter that part.
          - title: Combine the components in the ground frame
            text: |
              The air moves @{u} m/s east and @{w - u} m/s south.
              $$\sqrt{@{u}^2 + @{w - u}^2} \approx @{fix(hypot(u, w - u), 1)}\ \text{m/s}$$
        takeaway: An observer's motion changes only the component of a velocity that lies along that motion.
      - id: landing-on-a-slope
        title: A jump onto a falling slope
        skill: 6
        kind: chain
        prompt: |
          A skier leaves the top of a long, straight slope moving horizontally at speed $v$. The slope falls away at an angle $\theta$ below the horizontal. Air resistance is negligible. What is her speed just before she lands on it?
        figures:
          - alt: A skier leaves the top of a slope horizontally and follows a dashed parabola that meets the slope farther down. The slope makes the angle θ with the horizontal.
            diagram: |
              line -1.5,4 0,4 8,0
              line 4.5,0 8,0 dashed gray
              angle 0,4 8,0 4.5,0 "θ"
              curve 0,4 1,3.917 2,3.667 3,3.25 4,2.667 5,1.917 6,1 dashed blue
              arrow 0,4.25 2,4.25 "v" orange
              point 0,4
              height 160
        choice:
          right: $v\sqrt{1 + 4\tan^2\theta}$
          wrong:
            - text: $v\sqrt{1 + \tan^2\theta}$
              why: That makes her final velocity parallel to the slope. It is her displacement that lies along the slope.
            - text: $2v\tan\theta$
              why: That is only her vertical velocity. She still has the horizontal velocity $v$.
            - text: $v\,(1 + 2\tan\theta)$
              why: That adds the horizontal and vertical components as if they pointed the same way.
        verify: 'T = root(f(t) = 5 * t^2 - 12 * t * tan(0.5), 0.1, 20); near(sqrt(144 + 20 * 5 * T^2), 12 * sqrt(1 + 4 * tan(0.5)^2)) and answer == "$v\sqrt{1 + 4\tan^2\theta}$"'
        steps:
          - title: State the condition for landing
            text: |
              After a time $t$ she has moved $vt$ forward and $\tfrac12 gt^2$ down. She meets the slope when those are in the slope's own ratio.
              $$\frac{\tfrac12 gt^2}{vt} = \tan\theta$$
          - title: Find her downward velocity then
            text: |
              The left side simplifies to $gt/(2v)$, and $gt$ is her downward velocity.
              $$v_y = gt = 2v\tan\theta$$
          - title: Combine it with the horizontal velocity
            text: |
              The horizontal component is still $v$, so the square of her speed is $v^2 + 4v^2\tan^2\theta$. The speed is
              $$v\sqrt{1 + 4\tan^2\theta}$$
        takeaway: A projectile lands on a slope when its displacement, not its velocity, has the slope's direction.
      - id: closest-approach
        title: How close two boats come
        skill: 5
        kind: chain
        variants:
          - {D: 500, a: 3, b: 4}
          - {D: 650, a: 5, b: 12}
          - {D: 400, a: 8, b: 6}
        let:
          s: hypot(a, b)
        prompt: |
          At one instant, boat Q is @{D} m due east of boat P. Boat P moves north at a constant @{a} m/s, and Q moves west at a constant @{b} m/s. What is the least distance between the boats?
        figures:
          - alt: P moves north at @{a} m/s. Q is @{D} m east of P and moves west at @{b} m/s.
            diagram: |
              point P 0,0 left
              point Q 8,0 right
              arrow P 0,@{3.4 * a / s} "@{a} m/s" blue
              arrow Q @{8 - 3.4 * b / s},0 "@{b} m/s" orange mid above
              dim P Q "@{D} m" below
              height 150
        choice:
          show: '@{round(it)} m'
          right: {value: D * a / s}
          wrong:
            - value: D * a / b
              why: That is their separation when Q crosses P's track. They are already drawing apart by then.
            - value: D * b / s
              why: That is how far Q travels in P's frame before the closest moment, the other leg of the triangle.
            - value: '0'
              why: Their tracks cross, but P has left the crossing point by the time that Q reaches it.
        verify: 'gap(t) = hypot(D - b * t, a * t); near(answer, gap(argmin(gap, 0, 200)), 0.0001)'
        steps:
          - title: View the motion from one of the boats
            text: |
              Subtract P's velocity from Q's. In P's frame, Q moves @{b} m/s west and @{a} m/s south, at a speed of
              $$\sqrt{@{b}^2 + @{a}^2} = @{s}\ \text{m/s}$$
          - title: Find how far that path is aimed off
            text: |
              Q follows a straight line that makes an angle $\phi$ with the line from Q to P. The southward component gives $\sin\phi = @{a}/@{s}$.
          - title: Drop a perpendicular to the path
            text: |
              P is at rest in this frame, so the least distance is the leg opposite $\phi$ in a right triangle with hypotenuse @{D} m.
              $$@{D} \times \frac{@{a}}{@{s}} = @{D * a / s}\ \text{m}$$
        takeaway: In one body's frame, the closest approach is the perpendicular distance to the other's straight path.
