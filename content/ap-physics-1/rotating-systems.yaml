skills:
  - Relate rotational kinetic energy to the work done by a torque
  - Find the angular momentum of a rigid object or a moving particle
  - Find angular impulse from graphs against time
  - Conserve angular momentum as a system changes shape or collides
  - Compare the speeds, energies and forces of rolling objects
  - Follow a satellite's speed and energy in its orbit
lessons:
  - id: rotational-energy-and-rolling
    title: Rotational Energy and Rolling
    cards:
      - title: Spinning objects have kinetic energy
        text: |
          An object turning about a fixed axis has kinetic energy, and a torque changes it by doing work through an angle in radians.
          $$K = \tfrac12 I\omega^2 \qquad W = \tau\,\Delta\theta$$
          If the torque varies, the work is the area under its graph against **angle**.

          A 3 N·m torque acting through 12 rad does 36 J of work. That brings a wheel with $I = 2$ kg·m² from rest to 6 rad/s. When gravity does the work, use the change in height of the center of mass.
      - title: Rolling is translation plus rotation
        text: |
          An object that rolls without slipping has $v = R\omega$ and $a = R\alpha$. Each point's velocity is the center's velocity plus its velocity around the center.

          Write the rotational inertia as $I = \beta MR^2$, where $\beta$ depends on the shape. Then
          $$\begin{aligned} K &= \tfrac12 Mv^2 + \tfrac12 I\omega^2 \\ &= \tfrac12(1 + \beta)Mv^2 \end{aligned}$$
          On a ramp, **static** friction supplies the torque about the center. Nothing slides, so it dissipates no energy.
        figures:
          - alt: A wheel on level ground turns clockwise while its center moves to the right at speed v.
            diagram: |
              ground -3,0 5,0
              circle 0,1.5 1.5
              point 0,1.5
              arrow 0,1.5 3,1.5 "v" blue
              moment 0,1.5 "ω" cw orange
              height 120
    problems:
      - id: torque-angle-graph
        title: Spin from a torque-angle graph
        skill: 1
        kind: chain
        variants:
          - {J: 2, w0: 3, T: 4, a: 2, b: 6}
          - {J: 0.5, w0: 5, T: 6, a: 4, b: 8}
          - {J: 1, w0: 6, T: 8, a: 3, b: 5}
        let:
          W: T * (a + b) / 2
          K0: J * w0^2 / 2
          w: sqrt(2 * (W + K0) / J)
        prompt: |
          A wheel with a rotational inertia of @{J} kg·m² is turning at @{w0} rad/s when $\theta = 0$. The graph shows the net torque on it, in the direction of its rotation. What is its angular speed at $\theta = @{b}$ rad?
        figures:
          - alt: The torque is @{T} N·m until @{a} rad, and then falls in a straight line to zero at @{b} rad.
            plot: |
              x 0..8 "θ (rad)" step=1
              y 0..10 "τ (N·m)" step=2
              line 0,@{T} @{a},@{T} @{b},0
        number:
          answer: w
          decimals: 1
          unit: rad/s
          slips:
            - value: w0 + W / J
              why: That treats the area as an angular impulse. The horizontal axis is angle, so the area is work.
            - value: sqrt(2 * W / J)
              why: That leaves out the kinetic energy that the wheel already had.
        verify: near(answer, ode(f(s, y) = T * min(1, (b - s) / (b - a)) / (J * y), 0, w0, b), 1e-3)
        steps:
          - title: Decide what the area under this graph means
            text: |
              Torque times angle is work. The shape is a rectangle and a triangle.
              $$W = (@{T})(@{a}) + \tfrac12(@{T})(@{b - a}) = @{W}\ \text{J}$$
          - title: Add it to the starting kinetic energy
            text: |
              The wheel begins with $\tfrac12(@{J})(@{w0})^2 = @{K0}$ J, so it ends with @{W + K0} J.
          - title: Solve for the angular speed
            text: |
              Rearrange $K = \tfrac12 I\omega^2$.
              $$\omega = \sqrt{\frac{2(@{W + K0})}{@{J}}} = @{fix(w, 1)}\ \text{rad/s}$$
        takeaway: The area under torque against angle changes kinetic energy, while the area against time changes angular momentum.
      - id: points-on-a-tire
        title: Four points on a rolling wheel
        skill: 5
        prompt: |
          A wheel rolls without slipping along a level road, carrying a bicycle at speed $v$. Match each point of the wheel to its speed relative to the road at one instant.
        match:
          - left: Lowest point of the rim
            right: $0$
            why: The spin carries it backward at $v$, which cancels the forward motion.
          - left: Center of the axle
            right: $v$
            why: It is on the axis, so the spin adds nothing to its velocity.
          - left: Frontmost point of the rim
            right: $\sqrt2\,v$
            why: It moves forward at $v$ and downward at $v$, and these are perpendicular.
          - left: Highest point of the rim
            right: $2v$
            why: The spin carries it forward at $v$, on top of the forward motion of the whole wheel.
        steps:
          - title: Split the motion into two parts
            text: |
              Every point shares the axle's forward velocity $v$. Each rim point also circles the axle at $R\omega$, which equals $v$ when there is no slipping.
          - title: Add the parts where they are in line
            text: |
              At the top the circling is forward, giving $v + v$. At the bottom it is backward, giving $v - v$.
          - title: Add the parts where they are perpendicular
            text: |
              At the front the circling is straight down.
              $$\sqrt{v^2 + v^2} = \sqrt2\,v$$
        takeaway: The contact point of a rolling wheel is momentarily at rest, which is why its friction is static.
      - id: same-string-two-wheels
        title: One pull on a hoop and a disk
        skill: 1
        kind: chain
        prompt: |
          A hoop and a uniform disk have the same mass and radius, and are at rest on fixed, frictionless axles through their centers. Equal lengths of string are pulled off their rims with the same constant force. How do their final kinetic energies and angular speeds compare?
        choice:
          right: The energies are equal, and the disk spins faster
          wrong:
            - text: The energies are equal, and the hoop spins faster
              why: The hoop's mass is all at the rim, so it has more rotational inertia and needs less spin to hold the same energy.
            - text: The disk has more energy, and the disk spins faster
              why: That would follow if the forces acted for equal times. Here they act through equal distances.
            - text: The hoop has more energy, and they spin equally fast
              why: They turn through equal angles, but the hoop takes longer, and no extra work is done on it.
        steps:
          - title: Compare the work done on each
            text: |
              The torque is $FR$, and a length $\ell$ of string turns either one through $\ell/R$. Both receive the work $F\ell$, so their kinetic energies are equal.
          - title: Compare the rotational inertias
            text: |
              All of the hoop's mass is at the rim, while much of the disk's is closer to the axle. The disk has the smaller $I$.
          - title: Compare the angular speeds at equal energy
            text: |
              From $\tfrac12 I\omega^2 = F\ell$, the smaller $I$ goes with the larger $\omega$.
        takeaway: Equal torques through equal angles give equal kinetic energies, whatever the rotational inertias.
      - id: swinging-rod-tip
        title: Speed of a swinging rod's tip
        skill: 1
        kind: chain
        variants:
          - {th: 90}
          - {th: 60}
          - {th: 120}
        let:
          c: round(1 - cosd(th), 6)
        prompt: |
          A uniform rod of mass $M$ and length $L$ hangs from a frictionless pivot at one end, about which $I = \tfrac13 ML^2$. It is turned @{th}° from its hanging position and released from rest. What is the speed of its free end as it swings through the lowest point?
        choice:
          show: '$\sqrt{@{coef(frac(it), "gL")}}$'
          right: {value: 3 * c}
          wrong:
            - value: 2 * c
              why: That treats the free end as a ball on a string. The rod is rigid, and its mass is spread along its length.
            - value: 6 * c
              why: That drops the whole mass as far as the free end falls. The center of mass falls only half as far.
            - value: 3 * c / 4
              why: That is the speed of the rod's center. The free end is twice as far from the pivot.
        verify: near(integrate(k(s) = answer * s^2 / 2, 0, 1), integrate(torque(p) = sin(p) / 2, 0, th * pi / 180))
        steps:
          - title: Find how far the center of mass falls
            text: |
              It is $L/2$ from the pivot, and it ends directly below it.
              $$h = \tfrac12 L(1 - \cos @{th}^\circ) = @{frac(c / 2)}L$$
          - title: Turn the lost potential energy into rotation
            text: |
              With $I$ taken about the fixed pivot, $\tfrac12 I\omega^2$ is all of the kinetic energy.
              $$@{frac(c / 2)}MgL = \tfrac12\left(\tfrac13 ML^2\right)\omega^2$$
              $$L^2\omega^2 = @{frac(3 * c)}gL$$
          - title: Convert to the speed of the free end
            text: |
              That end is a distance $L$ from the axis.
              $$v = L\omega = \sqrt{@{frac(3 * c)}gL}$$
        takeaway: For a pivoted object, take potential energy from the center of mass and kinetic energy from the rotation about the pivot.
      - id: shape-from-ramp-data
        title: A shape factor from ramp data
        skill: 5
        kind: chain
        variants:
          - {h: 0.4, y: 5}
          - {h: 0.5, y: 6}
          - {h: 0.6, y: 8}
        let:
          s: y / h
          B: 20 / s - 1
        prompt: |
          A round object with rotational inertia $\beta MR^2$ is released from rest and rolls without slipping down a ramp. The graph shows the square of its final speed against the vertical drop $h$. What is $\beta$? Use $g = 10$ m/s².
        figures:
          - alt: A straight line runs from the origin to a marked point at @{h} m and @{y} m²/s².
            plot: |
              x 0..0.7 "h (m)" step=0.1
              y 0..9 "v² (m²/s²)" step=1
              line 0,0 @{h},@{y}
              point @{h},@{y}
        choice:
          show: '@{fix(it, 2)}'
          right: {value: B}
          wrong:
            - value: B + 1
              why: That is $1 + \beta$, which comes from treating all of the kinetic energy as rotational.
            - value: B / (1 + B)
              why: That is the rotational share of the total energy. The factor $\beta$ compares the rotational part with the translational part.
            - value: B / 2
              why: That leaves the half out of $\tfrac12 I\omega^2$.
        verify: acc = (inv([[1, 1], [answer, -1]]) * [5, 0])[1]; near(2 * acc * (2 * h), y)
        steps:
          - title: Write energy conservation with both kinds of motion
            text: |
              Rolling gives $\omega = v/R$, so the rotational energy is $\tfrac12\beta Mv^2$.
              $$Mgh = \tfrac12 Mv^2 + \tfrac12\beta Mv^2$$
          - title: Isolate the shape factor
            text: |
              The mass and radius have canceled, so only the graph is needed.
              $$1 + \beta = \frac{2gh}{v^2}$$
          - title: Use a point on the line
            text: |
              The line passes through the origin, so any point on it gives the same ratio.
              $$\beta = \frac{2(10)(@{h})}{@{y}} - 1 \approx @{fix(B, 2)}$$
        takeaway: A rolling object's speed after a drop depends on its shape, but not on its mass or radius.
      - id: friction-while-rolling
        title: Friction on an object rolling downhill
        skill: 5
        kind: chain
        variants:
          - {shape: solid sphere, a: 2, b: 5}
          - {shape: solid cylinder, a: 1, b: 2}
          - {shape: thin spherical shell, a: 2, b: 3}
        let:
          B: a / b
        prompt: |
          A @{shape} of mass $M$, with $I = @{frac(a, b)}MR^2$, rolls without slipping down an incline of angle $\theta$. What is the size of the friction force on it?
        choice:
          show: '$@{coef(frac(it), "Mg")}\sin\theta$'
          right: {value: B / (1 + B)}
          wrong:
            - value: B
              why: That uses an acceleration of $g\sin\theta$, which the object would have only without friction.
            - value: 1 / (1 + B)
              why: That is the net force along the incline, which is what remains after friction is subtracted.
            - value: '1'
              why: Static friction means that the contact point is not sliding. It does not mean that the forces balance.
        verify: v = (1 - answer) * 2; w = answer * b / a * 2; near(v^2 / 2 + a / b * w^2 / 2, v)
        steps:
          - title: Write the second law along the incline
            text: |
              Gravity pulls down the slope, and static friction $f$ points up it.
              $$Mg\sin\theta - f = Ma$$
          - title: Write the torque equation about the center
            text: |
              Only friction has a lever arm there, and rolling gives $\alpha = a/R$.
              $$fR = @{frac(B)}MR^2 \cdot \frac{a}{R}$$
              So $Ma = @{frac(1 / B)}f$.
          - title: Eliminate the acceleration
            text: |
              Substitute for $Ma$ in the force equation.
              $$Mg\sin\theta = f + @{frac(1 / B)}f$$
              $$f = @{frac(B / (1 + B))}Mg\sin\theta$$
        takeaway: The friction on a rolling object is whatever it takes to keep the spin in step with the speed.
  - id: angular-momentum-and-impulse
    title: Angular Momentum and Impulse
    cards:
      - title: Two ways to have angular momentum
        text: |
          A rigid object turning about an axis has $L = I\omega$, and its kinetic energy can be written $L^2/(2I)$.

          A small object has angular momentum about a chosen point even when it moves in a straight line.
          $$L = rmv\sin\theta = mvr_\perp$$
          Here $r_\perp$ is the shortest distance from the point to the line of the velocity. A 2 kg ball at 5 m/s, on a line that misses O by 3 m, has $(2)(5)(3) = 30$ kg·m²/s about O.
        figures:
          - alt: A ball moves to the right along a dashed line. The point O lies 3 m from that line, measured at right angles to it.
            diagram: |
              line -1,3 8,3 dashed gray
              circle 0.5,3 0.3 fill blue
              arrow 0.8,3 3,3 "5 m/s" blue mid above
              point O 6,0
              line O 6,3 "3 m" right
              rightangle O 6,3 4,3
              height 130
      - title: Torque over time
        text: |
          An **angular impulse** is a torque times the time for which it acts, or the signed area under a torque-time graph. The net angular impulse is the change in angular momentum.
          $$\tau_\text{net}\,\Delta t = \Delta L$$
          So the slope of a graph of $L$ against time is the net torque. A steady 4 N·m for 3 s adds 12 kg·m²/s.

          A sharp blow with impulse $J$ gives a free object a momentum $J$ wherever it lands. It also gives an angular momentum $Jr_\perp$ about the center of mass.
    problems:
      - id: puck-past-a-post
        title: A puck sliding past a post
        skill: 2
        variants:
          - {m: 0.5, v: 4, r: 3, t: 2}
          - {m: 0.2, v: 6, r: 4, t: 1}
          - {m: 0.4, v: 5, r: 8, t: 3}
        prompt: |
          A @{m} kg puck slides at a constant velocity of @{v} m/s. At one instant it is @{r} m from a post, and its velocity makes an angle of 30° with the line from the puck to the post. What is the size of its angular momentum about the post @{t} s later?
        number:
          answer: m * v * r / 2
          unit: kg·m²/s
          slips:
            - value: m * v * r
              why: That uses the full distance to the post. Only the distance perpendicular to the puck's path counts.
            - value: '0'
              why: Straight-line motion has zero angular momentum only about points that lie on the line.
        verify: near(answer, norm(cross([-r + v * cosd(30) * t, v * sind(30) * t, 0], [m * v * cosd(30), m * v * sind(30), 0])))
        steps:
          - title: Find how closely the path passes the post
            text: |
              The line to the post is the hypotenuse of a right triangle, with the miss distance opposite the 30° angle.
              $$r_\perp = @{r}\sin 30^\circ = @{r / 2}\ \text{m}$$
          - title: Multiply by the puck's momentum
            text: |
              In kg·m²/s, the angular momentum at the given instant is
              $$L = (@{m})(@{v})(@{r / 2}) = @{m * v * r / 2}$$
          - title: See whether time changes it
            text: |
              The puck stays on the same line at the same speed, and no net torque acts on it. After @{t} s, $L$ is still @{m * v * r / 2} kg·m²/s.
        takeaway: An object with constant velocity has constant angular momentum about any fixed point.
      - id: equal-momentum-flywheels
        title: Two flywheels with equal angular momentum
        skill: 2
        variants:
          - {a: 2, b: 3}
          - {a: 3, b: 2}
          - {a: 2, b: 2}
        prompt: |
          Two uniform disks spin about their central axes with equal angular momenta. One has mass $M$, radius $R$ and kinetic energy $K$. The other has mass $@{a}M$ and radius $@{b}R$. What is its kinetic energy?
        choice:
          show: '$@{frac(it)}K$'
          right: {value: 1 / (a * b^2)}
          wrong:
            - value: a * b^2
              why: That gives the disks equal angular speeds. It is their angular momenta that are equal.
            - value: 1 / (a * b)
              why: That makes rotational inertia proportional to the radius. It goes as the radius squared.
            - value: 1 / (a * b^2)^2
              why: That squares the smaller angular speed but leaves out the larger rotational inertia in $\tfrac12 I\omega^2$.
        verify: J1 = 0.5; J2 = 0.5 * a * b^2; near(J2 * sqrt(2 * answer / J2), J1 * sqrt(2 / J1))
        steps:
          - title: Compare the rotational inertias
            text: |
              The disks have the same shape, so $I$ is proportional to $MR^2$. The larger one has $@{a} \times @{b}^2 = @{a * b^2}$ times as much.
          - title: Write the energy using what the disks share
            text: |
              Substitute $\omega = L/I$ into $\tfrac12 I\omega^2$.
              $$K = \frac{L^2}{2I}$$
          - title: Scale the energy
            text: |
              With $L$ fixed, @{a * b^2} times the rotational inertia gives $@{frac(1, a * b^2)}K$.
        takeaway: At equal angular momentum, the object with more rotational inertia has less kinetic energy.
      - id: torque-time-reversal
        title: Spin from a torque-time graph
        skill: 3
        variants:
          - {J: 2, w0: 3, T: 6, B: 2}
          - {J: 4, w0: 5, T: 8, B: 2}
          - {J: 0.5, w0: 6, T: 8, B: 4}
        let:
          A: 2 * T - 2 * B
        prompt: |
          A platform with a rotational inertia of @{J} kg·m² is turning **clockwise** at @{w0} rad/s at $t = 0$. The graph shows the net torque on it. Taking counterclockwise as positive for both quantities, what is its angular velocity at $t = 6$ s?
        figures:
          - alt: The torque rises from zero to @{T} N·m at 2 s and falls to zero at 4 s, in straight lines. From 4 s to 6 s it is −@{B} N·m.
            plot: |
              x 0..6 "t (s)" step=1
              y -6..8 "τ (N·m)" step=2
              line 0,0 2,@{T} 4,0 4,-@{B} 6,-@{B}
        choice:
          show: '$@{it}$ rad/s'
          right: {value: A / J - w0}
          wrong:
            - value: A / J + w0
              why: That starts the platform counterclockwise. Its clockwise start is negative.
            - value: A / J
              why: That is the change in angular velocity, which still has to be added to the starting value.
            - value: (2 * T + 2 * B) / J - w0
              why: That counts the area below the axis as positive, but that torque is clockwise.
        verify: near(answer, ode(f(t, y) = -B / J, 4, -w0 + integrate(h(t) = T * (1 - abs(t - 2) / 2) / J, 0, 4), 6), 1e-4)
        steps:
          - title: Find the net angular impulse
            text: |
              The triangle is positive and the rectangle is negative. In N·m·s,
              $$\Delta L = \tfrac12(4)(@{T}) - (2)(@{B}) = @{A}$$
          - title: Turn it into a change in angular velocity
            text: |
              The platform is rigid, so $\Delta L = I\,\Delta\omega$.
              $$\Delta\omega = \frac{@{A}}{@{J}} = @{A / J}\ \text{rad/s}$$
          - title: Add the change to the signed starting value
            text: |
              Clockwise is negative, and the platform ends up turning @{A / J > w0 ? "counterclockwise" : "clockwise, more slowly than before"}.
              $$\omega = -@{w0} + @{A / J} = @{A / J - w0}\ \text{rad/s}$$
        takeaway: The signed area under a torque-time graph gives the change in angular momentum, not its final value.
      - id: motor-torque-from-graph
        title: A motor's torque from a spin test
        skill: 3
        kind: chain
        variants:
          - {L: 12, t1: 2, t2: 8}
          - {L: 24, t1: 4, t2: 10}
          - {L: 16, t1: 2, t2: 10}
        let:
          up: L / t1
          f: L / (t2 - t1)
        prompt: |
          A motor spins up a grinding wheel with a constant torque, and is disconnected at $t = @{t1}$ s. A constant frictional torque acts whenever the wheel turns. The graph shows the wheel's angular momentum. What angular impulse does the **motor** deliver?
        figures:
          - alt: Angular momentum rises in a straight line from zero to @{L} kg·m²/s at @{t1} s, then falls in a straight line to zero at @{t2} s.
            plot: |
              x 0..10 "t (s)" step=2
              y 0..28 "L (kg·m²/s)" step=4
              line 0,0 @{t1},@{L} @{t2},0
        choice:
          show: '@{it} N·m·s'
          right: {value: (up + f) * t1}
          wrong:
            - value: L
              why: That is the net angular impulse during the spin-up. The motor also has to make up for friction.
            - value: (up - f) * t1
              why: That subtracts friction from a net torque that already includes it.
            - value: L * t2 / 2
              why: That is the area under this graph. Angular impulse is the area under a graph of torque.
        verify: near(answer, L / (t2 - t1) * t2)
        steps:
          - title: Use the stage in which only one torque acts
            text: |
              After the motor is disconnected, the slope is due to friction alone.
              $$\tau_f = \frac{@{L}}{@{t2} - @{t1}} = @{f}\ \text{N}\cdot\text{m}$$
          - title: Separate the torques during the spin-up
            text: |
              The rising slope, $@{L}/@{t1} = @{up}$ N·m, is the motor's torque minus friction.
              $$\tau_m = @{up} + @{f} = @{up + f}\ \text{N}\cdot\text{m}$$
          - title: Multiply by the motor's running time
            text: |
              The motor delivers $(@{up + f})(@{t1}) = @{(up + f) * t1}$ N·m·s. Friction removes the same amount over all @{t2} s, which is why the wheel ends at rest.
        takeaway: A coasting stage reveals the friction that is hidden inside the net torque of a driven stage.
      - id: projectile-about-launch
        title: A thrown ball's angular momentum
        skill: 2
        kind: chain
        prompt: |
          A small ball of mass $m$ is thrown horizontally at speed $v$ from a point O at the top of a cliff. Air resistance is negligible. What is the size of the ball's angular momentum about O after it has been in the air for a time $t$?
        choice:
          right: $\tfrac12 mgvt^2$
          wrong:
            - text: $mgvt^2$
              why: That applies the final torque for the whole time. The lever arm of the weight grows from zero.
            - text: $\tfrac32 mgvt^2$
              why: That adds the contributions of the two velocity components, but they circle O in opposite senses.
            - text: Zero
              why: It starts at zero but does not stay there, because the weight exerts a torque about O.
        steps:
          - title: Find the torque about the launch point
            text: |
              The weight is vertical, so its lever arm is the horizontal distance from O, which is $vt$.
              $$\tau = mgvt$$
          - title: Find the angular impulse
            text: |
              The torque grows steadily from zero, so its graph against time is a triangle. The ball starts at O with no angular momentum.
              $$L = \tfrac12(t)(mgvt) = \tfrac12 mgvt^2$$
          - title: Check with the components of momentum
            text: |
              The downward momentum $mgt$ has the lever arm $vt$. The forward momentum $mv$ has the lever arm $\tfrac12 gt^2$, in the opposite sense.
              $$mgvt^2 - \tfrac12 mgvt^2 = \tfrac12 mgvt^2$$
        takeaway: Angular momentum about a point changes whenever the net force's line of action misses that point.
      - id: rod-struck-off-center
        title: Striking a free rod off center
        skill: 3
        kind: chain
        variants:
          - {n: 2}
          - {n: 4}
          - {n: 6}
        let:
          r: 12 / n^2
        prompt: |
          A uniform rod of mass $M$ and length $\ell$, with $I = \tfrac{1}{12}M\ell^2$ about its center, lies at rest on frictionless ice. A sharp horizontal blow at its center, perpendicular to the rod, would give it kinetic energy $K$. What total kinetic energy does the same impulse give it if delivered a distance $\ell/@{n}$ from the center?
        choice:
          show: '$@{coef(frac(it), "K")}$'
          right: {value: 1 + r}
          wrong:
            - value: '1'
              why: Equal impulses give equal momenta, not equal energies. An off-center point moves farther during the blow, so more work is done.
            - value: r
              why: That is the rotational part alone. The center of mass still moves as fast as it would after a central blow.
            - value: 1 + 3 / n^2
              why: That uses $\tfrac13 M\ell^2$, as if the rod were pivoted at one end. A free rod's spin is taken about its center.
        verify: near(answer, integrate(f(s) = (1 + 12 / n * s)^2, -0.5, 0.5))
        steps:
          - title: Find the motion of the center of mass
            text: |
              An impulse $J$ gives the rod a momentum $J$ wherever it lands. The translational energy is therefore still $K = J^2/(2M)$.
          - title: Find the spin from the angular impulse
            text: |
              About the center, the blow gives $L = J\ell/@{n}$.
              $$\begin{aligned} K_\text{rot} &= \frac{L^2}{2I} = \frac{J^2\ell^2}{@{n^2}} \cdot \frac{12}{2M\ell^2} \\ &= @{frac(r)}K \end{aligned}$$
          - title: Add the two kinds of kinetic energy
            text: |
              The spin comes in addition to the translation, not out of it.
              $$K + @{frac(r)}K = @{frac(1 + r)}K$$
        takeaway: An off-center impulse gives the full linear momentum and an angular momentum as well.
  - id: conservation-and-orbits
    title: Conservation and Orbits
    cards:
      - title: No outside torque, no change
        text: |
          If the net external torque about an axis is zero, the system's total angular momentum about that axis is constant. A force from a pivot has no torque about the pivot, although it can change the linear momentum.

          A platform with $I = 6$ kg·m² turns at 2 rad/s. If sliding weights inward lowers $I$ to 4 kg·m², it turns at $12/4 = 3$ rad/s. Its kinetic energy rises from 12 J to 18 J, since pulling the weights in takes work.

          Count $mvr_\perp$ for any small object that joins or leaves.
      - title: Satellites
        text: |
          Gravity points at the planet's center, so it exerts no torque about it. In any orbit, the satellite's angular momentum and the system's energy $K + U$ are both constant, with $U = -GMm/r$.

          At the nearest and farthest points of an ellipse, the velocity is perpendicular to the radius, so $r_1v_1 = r_2v_2$.

          In a **circular** orbit, $GMm/r^2 = mv^2/r$ as well. That makes the kinetic energy $GMm/(2r)$, half the size of the potential energy.
        figures:
          - alt: An elliptical orbit has a planet at its left focus. The velocity arrow is long at the nearest point and short at the farthest point.
            diagram: |
              ellipse 0,0 4 3.46 dashed gray
              circle -2,0 0.5 fill green
              arrow -4,0 -4,-3.6 "v_1" blue
              arrow 4,0 4,1.2 "v_2" blue right
              point -4,0
              point 4,0
              height 150
    problems:
      - id: rank-orbit-points
        title: Speed around an elliptical orbit
        skill: 6
        prompt: |
          A comet follows the elliptical orbit shown, moving counterclockwise around a star. Order the marked points by the comet's speed, slowest first.
        figures:
          - alt: The star is at the left focus of an ellipse. P is at the top of the ellipse, Q at its left end and S at its right end. R is directly below the star.
            diagram: |
              ellipse 0,0 5 4 dashed gray
              circle -3,0 0.4 fill orange
              text -2.5,0 "Star" right
              point P 0,4 above
              point Q -5,0 left
              point R -3,-3.2 below-left
              point S 5,0 right
              height 190
        order:
          - text: Point S
            why: It is farthest from the star, where the potential energy is highest.
          - text: Point P
            why: The comet has fallen part of the way in from S, trading potential energy for speed.
          - text: Point R
            why: The comet is slowing here, but it is closer to the star than at P, so it is still faster.
          - text: Point Q
            why: It is nearest to the star, where the potential energy is most negative.
        steps:
          - title: Find what stays constant around the orbit
            text: |
              Only gravity acts, so $K + U$ for the comet and star does not change.
          - title: Link the speed to the distance
            text: |
              As $r$ shrinks, $U = -GMm/r$ becomes more negative, so $K$ grows. Whether the comet is approaching or receding makes no difference.
          - title: Rank the distances from the star
            text: |
              Measure from the star, not from the middle of the ellipse. From farthest to nearest, the points are S, P, R and Q.
        takeaway: In a given orbit, a satellite's speed depends only on its distance from the central body.
      - id: dropping-the-weights
        title: Letting go of weights while spinning
        skill: 4
        prompt: |
          A student spins on a frictionless stool, holding a heavy weight in each outstretched hand. Without moving her arms, she opens her hands and lets both weights go. What happens to her angular speed, and why?
        choice:
          right: It stays the same, because the weights keep their angular momentum
          wrong:
            - text: It increases, because less rotational inertia now has all the angular momentum
              why: That applies if she pulls the weights in. Released, they fly off with their share of the angular momentum.
            - text: It decreases, because the weights carry angular momentum away
              why: They take only what they already had. Her own share and her own rotational inertia are unchanged.
            - text: It stays the same, because the weights fall straight down from her hands
              why: The weights leave along tangents, at the speed that her hands had.
        steps:
          - title: Follow the weights just after the release
            text: |
              Each moves off along a tangent with the same speed and the same $r_\perp$. Its angular momentum about the stool's axis is unchanged.
          - title: See what that leaves for the student
            text: |
              The total about that axis is constant, so the share belonging to her and the stool is unchanged too.
          - title: Convert her share to an angular speed
            text: |
              Her arms have not moved, so her own rotational inertia is the same. The same $L$ and the same $I$ give the same $\omega$.
        takeaway: Simply letting go of something exerts no torque, so it does not change your spin.
      - id: ring-on-disk
        title: A ring dropped onto a spinning disk
        skill: 4
        kind: chain
        variants:
          - {n: 2}
          - {n: 3}
          - {n: 4}
        let:
          k: 1 + 2 * n
        prompt: |
          A uniform disk of mass $M$ and radius $R$, with $I = \tfrac12 MR^2$, spins freely on a vertical axle. A thin ring of mass $@{n}M$ and radius $R$, not spinning, is set gently onto it, centered on the axle. They soon turn together. What fraction of the original kinetic energy is dissipated?
        choice:
          show: '$@{frac(it)}$'
          right: {value: 1 - 1 / k}
          wrong:
            - value: 1 / k
              why: That is the fraction that remains as kinetic energy.
            - value: n / (n + 1)
              why: That compares masses, as in a linear collision. Each kilogram of the ring has twice the rotational inertia of a kilogram of the disk.
            - value: 1 - 1 / k^2
              why: That is the fraction that the disk alone loses. Some of it becomes kinetic energy of the ring.
        verify: T = root(s(t) = (1 - t / 0.5) - t / n, 0, 1); near(answer * 0.25, integrate(s2(t) = (1 - t / 0.5) - t / n, 0, T))
        steps:
          - title: Compare the rotational inertias before and after
            text: |
              All of the ring's mass is at the radius $R$.
              $$\tfrac12 MR^2 + @{n}MR^2 = @{k}\left(\tfrac12 MR^2\right)$$
          - title: Conserve angular momentum
            text: |
              The friction between ring and disk is internal. With @{k} times the rotational inertia, the angular speed falls to $\omega/@{k}$.
          - title: Compare the kinetic energies
            text: |
              The final energy includes both objects.
              $$\tfrac12(@{k}I)\left(\frac{\omega}{@{k}}\right)^2 = @{frac(1, k)}\left(\tfrac12 I\omega^2\right)$$
              The other $@{frac(k - 1, k)}$ is dissipated while the surfaces slip.
        takeaway: Objects that end up turning together conserve angular momentum but lose kinetic energy, like carts that stick.
      - id: raising-an-orbit
        title: Energy to raise a circular orbit
        skill: 6
        kind: chain
        variants:
          - {n: 3}
          - {n: 4}
          - {n: 5}
        let:
          f: 1 - 1 / n
        prompt: |
          A satellite in a circular orbit of radius $r$ has kinetic energy $K$. A tug moves it to a circular orbit of radius $@{n}r$ around the same planet. What is the change in the mechanical energy of the satellite-planet system?
        choice:
          show: '$@{frac(it)}K$'
          right: {value: f}
          wrong:
            - value: -f
              why: That is the change in kinetic energy alone. The potential energy rises by twice as much.
            - value: 2 * f
              why: That is the change in potential energy alone. The satellite also moves more slowly in the higher orbit.
            - value: 3 * f
              why: That counts the change in kinetic energy as a gain, but a higher circular orbit is a slower one.
        verify: near(answer * 0.5, integrate(pull(s) = 1 / s^2, 1, n) + 0.5 / n - 0.5)
        steps:
          - title: Relate the two energies in a circular orbit
            text: |
              Gravity supplies the centripetal force, so $mv^2 = GMm/r$. That means that $U = -2K$, and both are proportional to $1/r$.
          - title: Find the total energy in each orbit
            text: |
              In the lower orbit it is $K - 2K = -K$. At @{n} times the radius it is $-K/@{n}$.
          - title: Take final minus initial
            text: |
              The total becomes less negative, so the tug does positive work although the satellite ends up slower.
              $$\Delta E = -\frac{K}{@{n}} + K = @{frac(f)}K$$
        takeaway: A higher circular orbit has less kinetic energy but more total energy.
      - id: ellipse-energy-trade
        title: From nearest point to farthest point
        skill: 6
        kind: chain
        variants:
          - {a: 1, b: 3}
          - {a: 1, b: 5}
          - {a: 2, b: 11}
        let:
          n: (b + 1) / (a + 1)
        prompt: |
          A satellite is in an elliptical orbit around a planet of radius $R$. Its height **above the surface** varies from $@{coef(a, "R")}$ to $@{b}R$. At the lowest point its kinetic energy is $K$. How much does the system's potential energy increase from the lowest point to the highest?
        choice:
          show: '$@{frac(it)}K$'
          right: {value: 1 - 1 / n^2}
          wrong:
            - value: 1 - 1 / n
              why: That scales the kinetic energy as $1/r$, which compares separate circular orbits. Between the ends of one ellipse, it is the speed that goes as $1/r$.
            - value: 1 / n^2
              why: That is the kinetic energy left at the highest point, not the amount converted.
            - value: 1 - (a / b)^2
              why: That uses the heights. Angular momentum needs distances from the planet's center.
        verify: r1 = a + 1; r2 = b + 1; near(answer, (1 / r1 - 1 / r2) / (1 / r1 - 1 / (r1 + r2)))
        steps:
          - title: Measure both distances from the planet's center
            text: |
              Adding the planet's radius gives $@{a + 1}R$ and $@{b + 1}R$.
          - title: Conserve angular momentum between the two ends
            text: |
              At both, the velocity is perpendicular to the radius.
              $$mv_1(@{a + 1}R) = mv_2(@{b + 1}R)$$
              So $v_2 = v_1/@{n}$, and the kinetic energy falls to $K/@{n^2}$.
          - title: Conserve mechanical energy
            text: |
              The potential energy gains what the kinetic energy loses.
              $$\Delta U = K - \frac{K}{@{n^2}} = @{frac(1 - 1 / n^2)}K$$
        takeaway: In an elliptical orbit, angular momentum gives the speeds at the two ends, and energy conservation does the rest.
      - id: clay-hits-pivoted-rod
        title: Clay striking a pivoted rod
        skill: 4
        kind: chain
        variants:
          - {n: 12}
          - {n: 6}
          - {n: 9}
        let:
          J: n / 3 + 1 / 4
        prompt: |
          A uniform rod of mass $M = @{n}m$ and length $\ell$ lies at rest on a frictionless table. It is pivoted at one end, about which $I = \tfrac13 M\ell^2$. A small lump of clay of mass $m$, sliding at speed $v$ perpendicular to the rod, hits its **midpoint** and sticks. What is the angular speed just afterward?
        figures:
          - alt: Seen from above, a rod extends from a pivot. A lump of clay moves at right angles toward the middle of the rod.
            diagram: |
              beam 0,0 8,0
              point 0,0 "Pivot" below
              circle 4,-2.6 0.28 fill orange
              text 4.4,-2.6 "m" right
              arrow 4,-2.2 4,-0.6 "v" orange mid right
              dim 0,0 8,0 "ℓ" above
        choice:
          show: '$@{frac(it)}\,v/\ell$'
          right: {value: 0.5 / J}
          wrong:
            - value: 1.5 / n
              why: That leaves the clay out of the final rotational inertia, although it turns with the rod.
            - value: 2 / (n + 1)
              why: That conserves linear momentum, but the pivot exerts an outside force during the collision.
            - value: 0.5 / (n / 3 + 1)
              why: That gives the stuck clay a rotational inertia of $m\ell^2$. It is only $\ell/2$ from the pivot.
        verify: near(integrate(f(s) = n * answer * s^2, 0, 1), (1 - answer / 2) / 2)
        steps:
          - title: Choose the quantity that the collision conserves
            text: |
              Sticking loses kinetic energy, and the pivot's force changes the linear momentum. That force has no torque about the pivot, so the angular momentum there stays at the clay's $mv\ell/2$.
          - title: Find the rotational inertia afterward
            text: |
              The clay adds its mass times the square of $\ell/2$.
              $$I = \tfrac13(@{n}m)\ell^2 + \tfrac14 m\ell^2 = @{frac(J)}m\ell^2$$
          - title: Divide the angular momentum by it
            text: |
              The mass and one power of $\ell$ cancel.
              $$\omega = \frac12 \cdot @{frac(1 / J)} \cdot \frac{v}{\ell} = @{frac(0.5 / J)} \cdot \frac{v}{\ell}$$
        takeaway: In a collision with a pivoted object, conserve angular momentum about the pivot.
