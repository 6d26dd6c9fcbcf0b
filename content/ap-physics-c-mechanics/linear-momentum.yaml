skills:
  - Find a force from the rate of change of momentum
  - Integrate a changing force to find impulse and velocity
  - Follow the center of mass when the parts of a system interact
  - Conserve momentum by components in two dimensions
  - Find velocities and energy changes in elastic and inelastic collisions
  - Join a collision to the motion before or after it
lessons:
  - id: force-and-impulse
    title: Changing Momentum
    cards:
      - title: Force is the rate of change of momentum
        text: |
          $$\vec F_\text{net} = \frac{d\vec p}{dt}$$
          If $p = 4t^2$ in SI units, the net force is $8t$. In a plane, differentiate each component.

          This form also handles a steady **flow** of mass. If a mass $dm$ has its velocity changed by $\Delta v$ in each time $dt$, the force needed is $\Delta v\,(dm/dt)$. A wall that stops 3 kg of water each second, arriving at 10 m/s, pushes with 30 N.
      - title: Impulse is the area under force
        text: |
          $$\vec J = \int \vec F\,dt = \Delta\vec p$$
          The impulse of the net force is the **change** in momentum, so add it to whatever momentum was there, with signs. A rebound changes momentum by more than a stop does.

          The force shown is $6t^2$ in SI units. Its impulse over 2 s is $2(2)^3 = 16$ N·s, which takes a 4 kg cart from $-1$ m/s to $+3$ m/s.
        figures:
          - alt: Force rises along a parabola to 24 N at 2 s. The area under it is shaded.
            plot: |
              x 0..2.5 "t (s)" step=0.5
              y 0..24 "F (N)" step=8
              axes height=120
              fn 6*x^2 on=0..2 fill
    problems:
      - id: force-from-momentum-vector
        title: Net force from a momentum function
        skill: 1
        variants:
          - {a: 2, b: 6, T: 2}
          - {a: 2, b: 5, T: 3}
          - {a: 3, b: 7, T: 4}
        prompt: |
          A particle's momentum is $\vec p = @{a}t^2\,\hat{i} + (9 - @{b}t)\,\hat{j}$, in kg·m/s with $t$ in seconds. What is the magnitude of the net force on it at $t = @{T}$ s?
        number:
          answer: hypot(2 * a * T, b)
          decimals: 1
          unit: N
          slips:
            - value: hypot(a * T^2, 9 - b * T)
              why: That is the magnitude of the momentum itself, not of its rate of change.
            - value: 2 * a * T - b
              why: That adds the force's components as if they lay along one line.
        verify: near(answer, hypot(slope(f(t) = a * t^2, T), slope(h(t) = 9 - b * t, T)))
        steps:
          - title: Differentiate each component
            text: |
              The net force is $d\vec p/dt$, and the constant 9 drops out.
              $$\vec F = @{2 * a}t\,\hat{i} - @{b}\,\hat{j}$$
          - title: Evaluate at the given time
            text: |
              At @{T} s the components are $@{2 * a} \times @{T} = @{2 * a * T}$ N and $-@{b}$ N.
          - title: Combine the perpendicular components
            text: |
              The sign does not affect the magnitude.
              $$\sqrt{@{2 * a * T}^2 + @{b}^2} = @{hypot(2 * a * T, b)}\ \text{N}$$
        takeaway: Differentiate the components of momentum first, and take the magnitude afterward.
      - id: decaying-push
        title: Final velocity after a fading push
        skill: 2
        prompt: |
          A puck of mass $m$ slides in the **negative** $x$-direction at speed $v_0$. From $t = 0$, the net force on it is $F_x = F_0e^{-kt}$, where $F_0$ and $k$ are positive constants. What value does its velocity $v_x$ approach after a long time?
        choice:
          right: $\dfrac{F_0}{mk} - v_0$
          wrong:
            - text: $\dfrac{F_0}{mk} + v_0$
              why: That gives the starting velocity the same sign as the force, but the puck begins by moving the other way.
            - text: $\dfrac{F_0k}{m} - v_0$
              why: That multiplies by $k$, as in differentiating an exponential. Integrating divides by it.
            - text: $-\dfrac{F_0}{mk} - v_0$
              why: That loses the sign from the lower limit. A force that is always positive gives a positive impulse.
        verify: 'near(ode(f(t, y) = 9 * exp(-2 * t) / 0.5, 0, -4, 10), 9 / (0.5 * 2) - 4, 0.001) and answer == "$\dfrac{F_0}{mk} - v_0$"'
        steps:
          - title: Add up the force over all time
            text: |
              The force never quite reaches zero, but its impulse is finite.
              $$J = \left[-\frac{F_0}{k}e^{-kt}\right]_0^\infty = \frac{F_0}{k}$$
          - title: Add the impulse to the starting momentum
            text: |
              That momentum is negative.
              $$mv_x = -mv_0 + \frac{F_0}{k}$$
          - title: Divide by the mass
            text: |
              The result is $v_x = F_0/(mk) - v_0$. The puck reverses only if the total impulse exceeds $mv_0$.
        takeaway: A force that dies away exponentially delivers a finite impulse, its starting value divided by its decay rate.
      - id: sand-on-a-belt
        title: Keeping a loaded belt moving
        skill: 1
        kind: chain
        variants:
          - {r: 20, v: 3}
          - {r: 40, v: 1.5}
          - {r: 15, v: 4}
        prompt: |
          Sand drops vertically onto a level conveyor belt at @{r} kg/s and is carried along with it. The belt moves at a constant @{v} m/s. Beyond what the empty belt needs, what force and what power must the motor supply?
        choice:
          show: '@{it[1]} N and @{it[2]} W'
          right: {value: '[r * v, r * v^2]'}
          wrong:
            - value: '[r * v, r * v^2 / 2]'
              why: That power is only the sand's gain in kinetic energy. As much again is dissipated while the sand slips on the belt.
            - value: '[r * v / 2, r * v^2 / 2]'
              why: That finds the force from the sand's kinetic energy, but each landing is an inelastic collision.
            - value: '[2 * r * v, 2 * r * v^2]'
              why: That doubles the change in momentum, as for a rebound. The sand only goes from zero to the belt's speed.
        verify: 'slip = integrate(f(t) = 4 * (v - 4 * t), 0, v / 4); near(answer[2], r * (v^2 / 2 + slip)) and near(answer[1] * v, answer[2])'
        steps:
          - title: Find the momentum added in each second
            text: |
              The sand arrives with no horizontal velocity. The belt does not speed up, but the moving mass keeps growing.
              $$F = v\frac{dm}{dt} = @{v} \times @{r} = @{r * v}\ \text{N}$$
          - title: Find the rate at which that force works
            text: |
              The motor applies it to a belt that moves at @{v} m/s.
              $$P = @{r * v} \times @{v} = @{r * v^2}\ \text{W}$$
          - title: See where the energy goes
            text: |
              The sand gains $\tfrac12(@{r})(@{v})^2 = @{r * v^2 / 2}$ J each second. The other half becomes thermal energy as it skids up to speed.
        takeaway: When mass is picked up from rest, find the force from momentum, because mechanical energy is not conserved.
      - id: peak-of-a-sine-pulse
        title: The peak force in a bounce
        skill: 2
        kind: chain
        variants:
          - {m: 0.2, u: 12, w: 8, T: 10}
          - {m: 0.06, u: 30, w: 20, T: 4}
          - {m: 0.4, u: 10, w: 6, T: 20}
        let:
          J: m * (u + w)
          t: T / 1000
        prompt: |
          A @{m} kg ball hits a wall head-on at @{u} m/s and rebounds at @{w} m/s. The wall's force follows $F = F_0\sin(\pi t/T)$ during the contact time $T$, as shown. What is the peak force $F_0$?
        figures:
          - alt: The force is one arch of a sine curve, from 0 to @{T} milliseconds, with peak F0.
            plot: |
              x 0..@{1.5 * T} "t (ms)" step=@{T / 2}
              y 0..1.2 "F" bare
              axes height=130 nogrid
              fn sin(pi*x/@{T}) on=0..@{T}
              line 0,1 @{T / 2},1 dashed gray
              ytick 1 "F_0"
        choice:
          show: '@{sig(it, 2)} N'
          right: {value: pi * J / (2 * t)}
          wrong:
            - value: J / t
              why: That is the average force. The peak must be higher to make up for the weak start and finish.
            - value: 2 * J / t
              why: That treats the pulse as a triangle. A sine arch of the same height has more area.
            - value: pi * m * (u - w) / (2 * t)
              why: That subtracts the speeds. The velocity reverses, so they add.
        verify: near(ode(f(s, y) = answer * sin(pi * s * 1000 / T) / m, 0, -u, T / 1000), w, 0.001)
        steps:
          - title: Find the impulse from the motion
            text: |
              The wall first stops the ball and then sends it back.
              $$J = @{m}(@{u} + @{w}) = @{J}\ \text{N}\cdot\text{s}$$
          - title: Find the impulse from the force
            text: |
              Integrating the sine gives a cosine times $-T/\pi$, and the cosine goes from 1 to $-1$.
              $$J = \int_0^T F\,dt = \frac{2F_0T}{\pi}$$
          - title: Equate them and solve for the peak
            text: |
              The graph gives $T = @{t}$ s.
              $$F_0 = \frac{\pi \times @{J}}{2 \times @{t}} \approx @{sig(pi * J / (2 * t), 2)}\ \text{N}$$
        takeaway: The change in momentum fixes a pulse's area, and its shape then fixes the peak.
      - id: work-from-a-timed-force
        title: Work done by a force given in time
        skill: 2
        kind: chain
        variants:
          - {m: 2, u: 3, c: 3, T: 2}
          - {m: 3, u: 2, c: 2, T: 3}
          - {m: 4, u: 5, c: 6, T: 2}
        let:
          J: c * T^3 / 3
          v: u + J / m
        prompt: |
          A @{m} kg glider is moving at @{u} m/s at $t = 0$. The net force on it points along its motion and has the size $F = ct^2$, where $c = @{c}$ N/s². How much work does this force do from $t = 0$ to $t = @{T}$ s?
        choice:
          show: '@{round(it)} J'
          right: {value: m * (v^2 - u^2) / 2}
          wrong:
            - value: J^2 / (2 * m)
              why: That squares the change in velocity. The change in kinetic energy needs the difference of the squared speeds.
            - value: m * v^2 / 2
              why: That is the final kinetic energy, part of which the glider already had.
            - value: J
              why: That is the integral of force over time, the impulse. Work is its integral over distance.
        verify: 's = ode(f(t, y) = [c * t^2 / m, c * t^2 * y[1]], 0, [u, 0], T); near(answer, s[2], 0.0001)'
        steps:
          - title: Use the integral that the data allow
            text: |
              The force is given in terms of time, so start with its impulse, $ct^3/3$.
              $$J = \frac{@{c} \times @{T}^3}{3} = @{J}\ \text{N}\cdot\text{s}$$
          - title: Find the final speed
            text: |
              The impulse is along the motion.
              $$v = @{u} + \frac{@{J}}{@{m}} = @{v}\ \text{m/s}$$
          - title: Take the change in kinetic energy
            text: |
              That is the work done by the net force.
              $$W = \tfrac12(@{m})(@{v}^2 - @{u}^2) = @{m * (v^2 - u^2) / 2}\ \text{J}$$
        takeaway: To get work from a force given in time, go through impulse to the final speed.
      - id: chain-falling-on-a-scale
        title: A chain falling onto a scale
        skill: 1
        kind: chain
        variants:
          - {f: 3/4}
          - {f: 1/4}
          - {f: 2/5}
        prompt: |
          A uniform, flexible chain of mass $M$ and length $L$ hangs with its lower end just touching a scale. It is released from rest. Each link falls freely and stops as it lands. What does the scale read at the instant when $@{frac(f)}$ of the chain has landed?
        choice:
          show: '$@{coef(frac(it), "Mg")}$'
          right: {value: 3 * f}
          wrong:
            - value: f
              why: That is the weight of the links at rest. The scale must also stop the links that are arriving.
            - value: 2 * f
              why: That is the force that stops the arriving links, without the weight of those already there.
            - value: '1'
              why: The scale reads the whole weight when nothing moves, but the chain's total momentum is changing here.
        verify: 'p(t) = (1 - t^2 / 2) * t; near(answer, 1 - slope(p, sqrt(2 * f)), 0.0001)'
        steps:
          - title: Find the speed of the arriving links
            text: |
              When a length $x$ has landed, the next link has fallen freely through $x$, so $v^2 = 2gx$.
          - title: Find the force that stops them
            text: |
              Mass arrives at the rate $(M/L)v$, and each bit loses the speed $v$.
              $$F = \frac{M}{L}v^2 = 2Mg\,\frac{x}{L}$$
          - title: Add the weight of the pile
            text: |
              The landed part weighs $Mgx/L$, so the reading is $3Mgx/L$. With $x/L = @{frac(f)}$, that is $@{frac(3 * f)}Mg$.
        takeaway: A surface that catches a stream supports what has landed and also removes the momentum of what is arriving.
  - id: systems-in-a-plane
    title: Center of Mass and Two Dimensions
    cards:
      - title: The center of mass ignores internal forces
        text: |
          A system's momentum is its total mass times the velocity of its center of mass, and only **external** forces can change it.
          $$\sum\vec F_\text{ext} = M\vec a_\text{cm}$$
          When a firework bursts, the center of mass of the pieces keeps to the original path until one of them hits something.

          Measure all velocities in one inertial frame. If you throw a ball at 10 m/s **relative to yourself** while recoiling at 1 m/s, its velocity over the ground is 9 m/s.
      - title: One equation for each axis
        text: |
          Momentum is a vector, so each component is conserved separately. Drawn head to tail, the final momenta must add up to the initial one.

          Suppose a puck brings in 10 kg·m/s along $x$ and leaves with components 6 and 3. The other puck, which was at rest, leaves with components 4 and $-3$.

          Kinetic energy is a scalar, $p^2/(2m)$ for each body. Its total is unchanged only in an **elastic** collision.
        figures:
          - alt: Two final momentum arrows, placed head to tail, form a triangle with the initial momentum arrow.
            diagram: |
              arrow 0,0 10,0 "p" mid below white
              arrow 0,0 6,3 "p_1" blue mid above-left
              arrow 6,3 10,0 "p_2" orange mid above-right
              height 120
    problems:
      - id: two-blocks-and-a-spring
        title: Pulling one of two linked blocks
        skill: 3
        variants:
          - {p: 2, q: 3, F: 24, a: 6}
          - {p: 4, q: 2, F: 30, a: 3}
          - {p: 5, q: 3, F: 32, a: 9}
        prompt: |
          Blocks P and Q, of masses @{p} kg and @{q} kg, are joined by a light spring on a frictionless floor. A constant @{F} N force pulls Q to the right, and the blocks oscillate as they go. At one instant, Q's acceleration is @{a} m/s² to the right. What are the accelerations of P and of the center of mass then, in that order?
        figures:
          - alt: A spring joins block P to block Q on its right. A force of @{F} N pulls Q to the right.
            diagram: |
              ground 0,0 9,0
              block 1.5,0 1.4 1.1 "P" resting
              spring 2.2,0.55 4.8,0.55
              block 5.5,0 1.4 1.1 "Q" resting
              arrow 6.2,0.55 8.4,0.55 "@{F} N" orange mid above
              height 90
        choice:
          show: '@{fix(it[1], 1)} m/s² and @{fix(it[2], 1)} m/s²'
          right: {value: '[(F - q * a) / p, F / (p + q)]'}
          wrong:
            - value: '[a, a]'
              why: That moves the blocks together, as a rigid rod would. A spring lets their accelerations differ.
            - value: '[F / (p + q), F / (p + q)]'
              why: That gives P the acceleration of the center of mass, which it shares only when Q does too.
            - value: '[(F - q * a) / p, ((F - q * a) / p + a) / 2]'
              why: That averages the two accelerations without weighting them by mass.
        verify: near(p * answer[1] + q * a, F) and near(answer[2], (p * answer[1] + q * a) / (p + q))
        steps:
          - title: Look at the pair as one system
            text: |
              The spring's forces are internal, so the center of mass responds only to the pull.
              $$a_\text{cm} = \frac{@{F}}{@{p} + @{q}} = @{F / (p + q)}\ \text{m/s}^2$$
          - title: Find the spring's force from the pulled block
            text: |
              The net force on Q is $@{q} \times @{a} = @{q * a}$ N. So the spring pulls back on it with $@{F} - @{q * a} = @{F - q * a}$ N.
          - title: Apply that force to the other block
            text: |
              A light spring pulls equally at both ends.
              $$a_P = \frac{@{F - q * a}}{@{p}} = @{(F - q * a) / p}\ \text{m/s}^2$$
        takeaway: The parts of a system may accelerate in any way, but its center of mass follows the external force alone.
      - id: glancing-pucks
        title: A struck puck's speed
        skill: 4
        variants:
          - {v: 10, a: 4, b: 2.5, n: 2}
          - {v: 9, a: 5, b: 3, n: 2}
          - {v: 12, a: 4, b: 6, n: 4}
        let:
          p: (v - a) / n
          q: b / n
        prompt: |
          On frictionless ice, a puck of mass $m$ with the velocity $@{v}\hat{i}$ m/s hits a resting puck of mass $@{n}m$. Afterward, the first puck's velocity is $(@{a}\hat{i} + @{b}\hat{j})$ m/s. What is the speed of the second puck?
        choice:
          show: '@{fix(it, 2)} m/s'
          right: {value: 'hypot(p, q)'}
          wrong:
            - value: (v - hypot(a, b)) / n
              why: That conserves mass times speed, ignoring that the pucks leave in different directions.
            - value: sqrt((v^2 - a^2 - b^2) / n)
              why: That conserves kinetic energy, but nothing says that this collision is elastic.
            - value: p
              why: That is only the $x$-component. The second puck must also cancel the first one's momentum along $y$.
        verify: 's = hypot(a, b); near((n * answer)^2, v^2 + s^2 - 2 * v * s * cosd(atan2d(b, a)))'
        steps:
          - title: Conserve momentum along the original line
            text: |
              The second puck takes up what the first one loses, with @{n} times the mass.
              $$v_x = \frac{@{v} - @{a}}{@{n}} = @{p}\ \text{m/s}$$
          - title: Conserve momentum across that line
            text: |
              The total along $y$ was zero and must stay so.
              $$v_y = -\frac{@{b}}{@{n}} = -@{q}\ \text{m/s}$$
          - title: Find the speed from its components
            text: |
              They are at right angles.
              $$\sqrt{@{p}^2 + @{q}^2} = @{hypot(p, q)}\ \text{m/s}$$
        takeaway: Two component equations fix an unknown velocity without any assumption about energy.
      - id: equal-masses-off-center
        title: An off-center elastic hit
        skill: 4
        kind: chain
        prompt: |
          A puck sliding at speed $v$ collides elastically with an identical puck at rest on frictionless ice. Neither puck spins. The first puck leaves at 30° to its original direction. What are the second puck's speed and its angle to that original direction?
        figures:
          - alt: A puck approaches a resting puck from the left, and leaves at 30 degrees above its original line. The second puck's path is not shown.
            diagram: |
              circle 0,0 0.4 fill blue
              arrow 0.4,0 2.4,0 "v" blue mid above
              line 2.4,0 8,0 dashed gray
              circle 4.4,-0.69 0.4 fill orange
              arrow 4,0 angle=30 length=3.6 blue
              angle 8,0 4,0 7.118,1.8 "30°"
              height 130
        choice:
          right: $0.50v$ at 60°
          wrong:
            - text: $0.58v$ at 30°
              why: A symmetric split at these angles conserves momentum, but it keeps only two thirds of the kinetic energy.
            - text: $0.87v$ at 60°
              why: That is the first puck's speed. The puck at the larger angle is the slower one.
            - text: $0.71v$ at 30°
              why: That shares the kinetic energy equally, which at these angles would create extra forward momentum.
        verify: 'u = root(f(s) = s^2 + (1 - s * cosd(30))^2 + (s * sind(30))^2 - 1, 0.1, 1); w = [1 - u * cosd(30), u * sind(30)]; near(norm(w), 0.5) and near(atan2d(w[2], w[1]), 60) and answer == "$0.50v$ at 60°"'
        steps:
          - title: Draw the momentum equation as a triangle
            text: |
              The masses cancel, so $\vec v = \vec v_1 + \vec v_2$. The two final velocities and the initial one form a triangle.
          - title: Use the energy to find the triangle's shape
            text: |
              An elastic collision gives $v^2 = v_1^2 + v_2^2$, so the triangle has a right angle between the final velocities. The second puck leaves at $90^\circ - 30^\circ = 60^\circ$, on the other side of the line.
          - title: Read off the side that is wanted
            text: |
              The hypotenuse is $v$, and $v_2$ faces the 30° angle.
              $$v_2 = v\sin 30^\circ = 0.50v$$
        takeaway: After a glancing elastic hit on an equal mass at rest, the two bodies move at right angles.
      - id: burst-at-the-peak
        title: Finding the other fragment
        skill: 3
        kind: chain
        variants:
          - {H: 80, T: 2, n: 3}
          - {H: 125, T: 3, n: 2}
          - {H: 60, T: 2, n: 4}
        let:
          c: H - 5 * T^2
        prompt: |
          A firework is momentarily at rest @{H} m above level ground when it bursts into two pieces, of masses $m$ and $@{n}m$. The lighter piece hits the ground @{T} s later. How high is the heavier piece at that instant? Ignore air resistance and use $g = 10$ m/s².
        choice:
          show: '@{round(it)} m'
          right: {value: c * (n + 1) / n}
          wrong:
            - value: H * (n + 1) / n
              why: That keeps the center of mass at @{H} m. Gravity is an external force, so it falls.
            - value: c
              why: That is the height of the center of mass, which lies between the two pieces.
            - value: 2 * c
              why: That puts the center of mass midway between the pieces, as if their masses were equal.
        verify: 'u = root(f(s) = H - s * T - 5 * T^2, 0, 100); near(answer, H + u / n * T - 5 * T^2)'
        steps:
          - title: Follow the point that the burst does not affect
            text: |
              The burst is internal, so the center of mass falls freely from rest.
              $$@{H} - \tfrac12(10)(@{T})^2 = @{c}\ \text{m}$$
          - title: Write that height in terms of the pieces
            text: |
              The lighter piece is at zero height, and the heavier is at $y$.
              $$\frac{m(0) + @{n}my}{@{n + 1}m} = @{c}\ \text{m}$$
          - title: Solve for the heavier piece
            text: |
              It is above the center of mass, but closer to it than the light piece is.
              $$y = \frac{@{n + 1} \times @{c}}{@{n}} = @{c * (n + 1) / n}\ \text{m}$$
        takeaway: Locate the center of mass as if nothing had happened, and one fragment's position then gives the other's.
      - id: jump-with-relative-speed
        title: Leaping off a rolling cart
        skill: 3
        kind: chain
        variants:
          - {m: 50, M: 150, v: 1, u: 4}
          - {m: 60, M: 90, v: 2, u: 3}
          - {m: 40, M: 120, v: 3, u: 2}
        let:
          S: m + M
        prompt: |
          A @{m} kg student rides a @{M} kg cart that coasts forward at @{v} m/s without friction. She leaps off the back. Just after the leap, her horizontal velocity **relative to the cart** is @{u} m/s backward. What is the cart's new speed?
        choice:
          show: '@{fix(it, 1)} m/s'
          right: {value: v + m * u / S}
          wrong:
            - value: v + m * u / M
              why: That measures her @{u} m/s from the cart's old velocity. It is relative to the cart after the leap.
            - value: (S * v + m * u) / M
              why: That takes her to move backward at @{u} m/s over the ground.
            - value: m * u / S
              why: That is only the cart's gain in speed, which is its velocity relative to the center of mass.
        verify: near((M * answer + m * (answer - u)) / (M + m), v)
        steps:
          - title: Express her velocity in the ground frame
            text: |
              Let the cart's new velocity be $V$, with forward positive. Hers is @{u} m/s less, or $V - @{u}$.
          - title: Conserve the total momentum
            text: |
              Before the leap, all @{S} kg moved at @{v} m/s.
              $$@{S * v} = @{M}V + @{m}(V - @{u})$$
          - title: Solve for the cart's velocity
            text: |
              Collecting terms gives $@{S}V = @{S * v + m * u}$.
              $$V = \frac{@{S * v + m * u}}{@{S}} = @{v + m * u / S}\ \text{m/s}$$
        takeaway: Convert a relative velocity to the ground frame with the unknown final velocity, not the initial one.
      - id: sticking-at-an-angle
        title: Energy lost when paths merge
        skill: 4
        kind: chain
        variants:
          - {n: 2, q: 60}
          - {n: 3, q: 60}
          - {n: 3, q: 120}
        let:
          c: round(cosd(q), 6)
          P: n^2 + 1 + 2 * n * c
          kept: P / (n + 1)^2
        prompt: |
          Two small lumps of clay, of masses $m$ and $@{n}m$, slide over frictionless ice at the same speed $v$. The angle between their velocities is @{q}°. They collide and stick together without spinning. What fraction of their total kinetic energy is lost?
        choice:
          show: '$@{frac(it)}$'
          right: {value: 1 - kept}
          wrong:
            - value: kept
              why: That is the fraction of the kinetic energy that remains.
            - value: 1 - (n^2 + 1) / (n + 1)^2
              why: That combines the two momenta as if they were perpendicular.
            - value: 1 - (n + c)^2 / (n + 1)^2
              why: That keeps only the momentum along the heavier lump's path. The sideways momentum survives too.
        verify: 'rel = norm([1, 0] - [cosd(q), sind(q)]); near(answer, n / (n + 1) * rel^2 / (n + 1))'
        steps:
          - title: Add the momenta by components
            text: |
              Put $x$ along the heavier lump's path. The lighter one adds $mv\cos @{q}^\circ$ along it and $mv\sin @{q}^\circ$ across it.
              $$p_x = @{n + c}\,mv \qquad p_y = \tfrac{\sqrt3}{2}mv$$
              The squares add to $p^2 = @{P}m^2v^2$.
          - title: Find the kinetic energy of the joined lump
            text: |
              It carries that whole momentum with a mass of $@{n + 1}m$.
              $$K_f = \frac{p^2}{2(@{n + 1}m)} = @{frac(P, 2 * (n + 1))}mv^2$$
          - title: Compare with the energy before
            text: |
              The lumps began with $@{frac(n + 1, 2)}mv^2$, so $@{frac(kept)}$ of it remains.
              $$1 - @{frac(kept)} = @{frac(1 - kept)}$$
        takeaway: After bodies stick, the kinetic energy is the square of the total momentum vector over twice the total mass.
  - id: collisions-and-energy
    title: Collisions and Energy
    cards:
      - title: What each kind of collision keeps
        text: |
          With no external impulse, every collision conserves momentum. An **elastic** one also conserves kinetic energy, and the bodies separate as fast as they approached. For a head-on hit at speed $v$ on a resting target $m_2$,
          $$\begin{aligned} v_1 &= \frac{m_1 - m_2}{m_1 + m_2}v \\[6pt] v_2 &= \frac{2m_1}{m_1 + m_2}v \end{aligned}$$
          Kinetic energy is least when the bodies share one velocity. If a 1 kg cart at 6 m/s sticks to a resting 2 kg cart, they move at 2 m/s and keep 6 J of the 18 J.
      - title: Split the story into stages
        text: |
          A collision is so brief that springs and gravity give almost no impulse during it. Use **momentum** for that stage. Use **energy** for the slow swing, slide or compression before or after it.

          A block that leaves a collision at 2 m/s swings up by $2^2/20 = 0.2$ m, with $g = 10$ m/s². To go right around on a string, it must still have $v^2 \ge gL$ at the top, or the string goes slack.
        figures:
          - alt: A dart approaches a hanging block, which then swings up through a height h.
            diagram: |
              ground 2,4 5,4 above
              line 3.5,4 3.5,0.4
              block 3.5,0 0.9 0.8
              arrow 0.5,0 2.6,0 "v" orange mid above
              line 3.5,4 6.26,1.69 dashed gray
              block 6.56,1.43 0.9 0.8 angle=50 dashed gray
              dim 7.4,0 7.4,1.43 "h" right
              height 130
    problems:
      - id: energy-shares-in-four-hits
        title: Where the energy ends up
        skill: 5
        prompt: |
          A cart of mass $m$ with kinetic energy $K$ hits a resting target head-on, on a frictionless track. Match each case to the final kinetic energy of the **target alone**.
        match:
          - left: Target $m$, elastic
            right: $K$
            why: Equal masses trade velocities, so the target takes everything.
          - left: Target $m$, sticking
            right: $K/4$
            why: The target has the same mass at half the speed.
          - left: Target $3m$, elastic
            right: $3K/4$
            why: The target has three times the mass at half the speed.
          - left: Target $3m$, sticking
            right: $3K/16$
            why: The target has three times the mass at a quarter of the speed.
        steps:
          - title: Find the target's speed when they stick
            text: |
              The momentum $mv$ is shared by the total mass. That gives $v/2$ for the equal target and $v/4$ for the heavy one.
          - title: Find its speed when they bounce
            text: |
              An elastic hit gives the target $2mv/(m + m_2)$, just twice the sticking speed. That is $v$ for the equal target and $v/2$ for the heavy one.
          - title: Scale the energy by mass and squared speed
            text: |
              The equal target gets $K$ or $K/4$. The heavy one gets $3(\tfrac12)^2 = \tfrac34$ of $K$ when they bounce, and $3(\tfrac14)^2 = \tfrac{3}{16}$ when they stick.
        takeaway: A resting target leaves an elastic collision twice as fast as it would if the bodies stuck.
      - id: loss-from-velocity-graph
        title: Energy lost, read from a graph
        skill: 5
        kind: chain
        variants:
          - {m: 2, a1: 5, a2: -1, b1: -1, b2: 2}
          - {m: 1, a1: 4, a2: -2, b1: -2, b2: 0}
          - {m: 3, a1: 6, a2: 2, b1: 1, b2: 3}
        let:
          M: m * (a1 - a2) / (b2 - b1)
          K1: (m * a1^2 + M * b1^2) / 2
          K2: (m * a2^2 + M * b2^2) / 2
        prompt: |
          The graph shows the velocities of carts P and Q as they collide on a level, frictionless track. Cart P has a mass of @{m} kg. How much kinetic energy does the system lose?
        figures:
          - alt: Cart P's velocity changes from @{a1} m/s to @{a2} m/s, while cart Q's changes from @{b1} m/s to @{b2} m/s.
            plot: |
              x 0..5 "t" bare
              y -3..7 "v (m/s)" step=1
              axes height=200
              line 0,@{a1} 2.2,@{a1} 2.8,@{a2} 5,@{a2} "P" at=1
              line 0,@{b1} 2.2,@{b1} 2.8,@{b2} 5,@{b2} "Q" dashed at=1
        choice:
          show: '@{round(it, 1)} J'
          right: {value: K1 - K2}
          wrong:
            - value: m * (a1^2 - a2^2) / 2
              why: That is the loss of cart P alone. The kinetic energy of Q changes too.
            - value: m * (a1^2 + b1^2 - a2^2 - b2^2) / 2
              why: That gives Q the same mass as P. Its smaller change in velocity shows that it is heavier.
            - value: '0'
              why: Bouncing apart does not make a collision elastic. These carts separate more slowly than they approached.
        verify: 'Q = root(f(z) = m * a1 + z * b1 - m * a2 - z * b2, 0, 50); near(answer, m * Q / (m + Q) * ((a1 - b1)^2 - (a2 - b2)^2) / 2)'
        steps:
          - title: Use momentum to find the missing mass
            text: |
              P loses $@{m} \times @{a1 - a2} = @{m * (a1 - a2)}$ kg·m/s. Q gains the same while its velocity rises by @{b2 - b1} m/s, so its mass is @{M} kg.
          - title: Total the kinetic energy before
            text: |
              Both carts count as positive, whichever way they move.
              $$\tfrac12(@{m})(@{a1})^2 + \tfrac12(@{M})(@{b1})^2 = @{K1}\ \text{J}$$
          - title: Total it afterward and subtract
            text: |
              $$\tfrac12(@{m})(@{a2})^2 + \tfrac12(@{M})(@{b2})^2 = @{K2}\ \text{J}$$
              The collision dissipates $@{K1} - @{K2} = @{K1 - K2}$ J.
        takeaway: The two changes in velocity reveal the mass ratio, which you need before comparing energies.
      - id: pellet-through-a-pendulum
        title: A pellet that passes through
        skill: 6
        kind: chain
        variants:
          - {m: 10, M: 1, v: 300, h: 0.2}
          - {m: 5, M: 1.5, v: 420, h: 0.05}
          - {m: 8, M: 0.8, v: 450, h: 0.45}
        let:
          V: sqrt(20 * h)
          k: m / 1000
        prompt: |
          A @{m} g pellet moving horizontally at @{v} m/s passes very quickly through a @{M} kg block that hangs at rest on long, light cords. The block then swings up through a height of @{h} m. How fast does the pellet leave the block? Use $g = 10$ m/s².
        choice:
          show: '@{round(it)} m/s'
          right: {value: v - M * V / k}
          wrong:
            - value: sqrt(v^2 - M * V^2 / k)
              why: That takes only the block's energy from the pellet. Far more is dissipated in boring through the block.
            - value: M * V / k
              why: That is the speed that the pellet loses, not the speed that it keeps.
            - value: v - M * sqrt(10 * h) / k
              why: That finds the block's speed from $v^2 = gh$, dropping the half in the kinetic energy.
        verify: 'p = m / 1000 * (v - answer); near(p^2 / (2 * M), M * 10 * h)'
        steps:
          - title: Work back from the swing
            text: |
              Mechanical energy is conserved once the pellet has gone, so the block started at
              $$V = \sqrt{2 \times 10 \times @{h}} = @{V}\ \text{m/s}$$
          - title: Find what the block's momentum cost the pellet
            text: |
              The block gained @{M * V} kg·m/s, and the @{k} kg pellet lost the same.
              $$\Delta v = \frac{@{M * V}}{@{k}} = @{M * V / k}\ \text{m/s}$$
          - title: Subtract from the entry speed
            text: |
              The pellet leaves at $@{v} - @{M * V / k} = @{v - M * V / k}$ m/s.
        takeaway: Use energy for the swing and momentum for the impact, even when the projectile does not stick.
      - id: slide-stick-compress
        title: A slide, a collision and a spring
        skill: 6
        kind: chain
        variants:
          - {n: 2}
          - {n: 3}
          - {n: 4}
        prompt: |
          A block of mass $m$ slides from rest down a track of height $h$. On the level part, it hits and sticks to a block of mass $@{n}m$ that is at rest against a relaxed ideal spring of constant $k$. There is no friction. What is the spring's greatest compression?
        figures:
          - alt: A small block starts at height h on a curved track. On the level floor ahead, a larger block touches a spring that is fixed to a wall.
            diagram: |
              arc 3,3 3 180..270
              ground 3,0 9,0
              ground 9,0 9,1.8 right
              block 0.35,2.9 0.7 0.7
              text 1.15,2.9 "m"
              dim 0,0 0,2.9 "h" left
              block 5.6,0 1.3 1 "@{n}m" resting
              spring 6.25,0.5 9,0.5 "k"
              height 140
        choice:
          show: '$\sqrt{@{coef(frac(it), "mgh")}/k}$'
          right: {value: 2 / (n + 1)}
          wrong:
            - value: '2'
              why: That stores all of $mgh$ in the spring, but sticking dissipates part of it.
            - value: 2 / (n + 1)^2
              why: That uses the right speed after the collision with the mass of only the first block.
            - value: 2 * n / (n + 1)
              why: That gives the spring the energy that the collision dissipates, instead of the energy that remains.
        verify: 'V = sqrt(2) / (n + 1); s = ode(f(t, y) = [y[2], -y[1] / (n + 1)], 0, [0, V], pi / 2 * sqrt(n + 1)); near(sqrt(answer), s[1], 0.001)'
        steps:
          - title: Use energy for the slide
            text: |
              The first block arrives with $\tfrac12 mv^2 = mgh$.
          - title: Use momentum for the collision
            text: |
              The spring has no time to act. The mass becomes $@{n + 1}m$, so the speed becomes $v/@{n + 1}$.
              $$K = \tfrac12(@{n + 1}m)\left(\frac{v}{@{n + 1}}\right)^2 = \frac{mgh}{@{n + 1}}$$
          - title: Use energy for the compression
            text: |
              The pair stops when $\tfrac12 kx^2$ equals that kinetic energy.
              $$x = \sqrt{@{frac(2, n + 1)}mgh/k}$$
        takeaway: Never carry mechanical energy straight across a sticking collision, but restart the account just after it.
      - id: climbing-a-free-ramp
        title: Sliding up a ramp that can move
        skill: 5
        kind: chain
        variants:
          - {m: 1, M: 4, v: 5}
          - {m: 2, M: 6, v: 4}
          - {m: 2, M: 3, v: 6}
        let:
          V: m * v / (m + M)
          K1: m * v^2 / 2
          K2: (m + M) * V^2 / 2
        prompt: |
          A small @{m} kg block slides at @{v} m/s toward a @{M} kg ramp that is at rest but free to slide. The ramp curves up smoothly from the level floor, and all surfaces are frictionless. The block does not reach the top. What greatest height does it reach? Use $g = 10$ m/s².
        figures:
          - alt: A block slides to the right along the floor toward a free ramp that curves upward from floor level.
            diagram: |
              ground -0.5,0 9.5,0
              block 0.8,0 0.9 0.7 resting
              arrow 1.25,0.35 3,0.35 "@{v} m/s" orange mid above
              polygon 4,0 4.5,0.04 5,0.15 5.5,0.34 6,0.6 6.5,0.94 7,1.35 7.5,1.84 8,2.4 8.5,3.04 8.8,3.04 8.8,0 fill
              text 7.8,0.7 "@{M} kg"
              height 130
        choice:
          show: '@{fix(it, 2)} m'
          right: {value: (K1 - K2) / (10 * m)}
          wrong:
            - value: v^2 / 20
              why: That brings the block to rest, as on a fixed ramp. Both bodies are still moving at the highest point.
            - value: (v^2 - V^2) / 20
              why: That allows for the block's remaining kinetic energy but not for the ramp's.
            - value: K2 / (10 * m)
              why: That turns the kinetic energy that remains into height. The height comes from the part that has gone.
        verify: near(m * 10 * answer, m * M / (m + M) * v^2 / 2)
        steps:
          - title: Decide how the bodies move at the highest point
            text: |
              The block is then at rest relative to the ramp, so they share one horizontal velocity. No external horizontal force acts.
              $$V = \frac{@{m} \times @{v}}{@{m} + @{M}} = @{V}\ \text{m/s}$$
          - title: Find the kinetic energy that has gone
            text: |
              The block brought in @{K1} J. Together they now have $\tfrac12(@{m + M})(@{V})^2 = @{K2}$ J.
          - title: Turn the difference into height
            text: |
              Nothing is dissipated, and only the block rises.
              $$h = \frac{@{K1} - @{K2}}{@{m} \times 10} = @{fix((K1 - K2) / (10 * m), 2)}\ \text{m}$$
        takeaway: Stored energy peaks when two interacting bodies share a velocity, just as if they had stuck together.
      - id: dart-for-a-full-circle
        title: Sending a pendulum over the top
        skill: 6
        kind: chain
        variants:
          - {n: 2}
          - {n: 5}
          - {n: 6}
        prompt: |
          A small ball of mass $@{n}m$ hangs at rest on a light string of length $L$. A dart of mass $m$, flying horizontally, sticks in it. What is the least speed of the dart for which the ball goes around a complete vertical circle without the string going slack?
        choice:
          show: '$@{it[1]}\sqrt{@{it[2]}gL}$'
          right: {value: '[n + 1, 5]'}
          wrong:
            - value: '[n + 1, 4]'
              text: $@{2 * (n + 1)}\sqrt{gL}$
              why: That lets the ball reach the top at rest, which would suit a rigid rod. A string would go slack earlier.
            - value: '[1, 5 * (n + 1)]'
              text: $\sqrt{@{5 * (n + 1)}gL}$
              why: That conserves kinetic energy in the impact, but the dart sticks.
            - value: '[n, 5]'
              why: That leaves the dart's own mass out of the momentum after the impact.
        verify: 'V = answer[1] * sqrt(answer[2]) / (n + 1); near(V^2 - 2 * integrate(f(q) = sin(q), 0, pi), 1)'
        steps:
          - title: Find the least speed at the top
            text: |
              With the tension just zero there, gravity alone supplies the inward force, so $v_\text{top}^2 = gL$.
          - title: Work back to the bottom with energy
            text: |
              The ball and dart rise by $2L$ after the impact.
              $$V^2 = gL + 2g(2L) = 5gL$$
          - title: Work back through the impact with momentum
            text: |
              The dart's momentum becomes that of the whole mass, so $mv = @{n + 1}mV$.
              $$v = @{n + 1}\sqrt{5gL}$$
        takeaway: Start from the condition at the end and work backward, choosing the right conservation law for each stage.
