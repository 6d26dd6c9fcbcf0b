skills:
  - Find rotational kinetic energy from the work done by a torque
  - Calculate angular momentum and angular impulse
  - Conserve angular momentum when a particle hits a pivoted body
  - Analyze a body that rolls without slipping
  - Decide whether a wheel slips, and when slipping ends
  - Use energy and angular momentum for orbits and escape
lessons:
  - id: work-and-angular-momentum
    title: Rotational Work and Angular Momentum
    cards:
      - title: Two integrals of torque
        text: |
          Integrating the net torque over **angle** gives the change in kinetic energy. Integrating it over **time** gives the change in angular momentum.
          $$\int\tau\,d\theta = \Delta\left(\tfrac12 I\omega^2\right)$$
          $$\int\tau\,dt = \Delta(I\omega)$$
          In SI units, a torque of $6\theta$ does $3(2)^2 = 12$ J in the first 2 rad. Angles must be in radians. Choose the integral that matches the variable in which the torque is given.
      - title: A straight path has angular momentum
        text: |
          A particle has $\vec L = \vec r \times m\vec v$ about a point. Its size is $mvb$, where $b$ is the perpendicular distance from the point to the line of motion. In components,
          $$L_z = m(xv_y - yv_x)$$
          with counterclockwise positive. A 2 kg puck at 3 m/s, on a line that passes 0.5 m from O, has 3 kg·m²/s about O all along that line.
        figures:
          - alt: A particle moves along a straight dashed line that passes a perpendicular distance b from the point O.
            diagram: |
              line -0.5,2 8,2 dashed gray
              point O 5.5,0 below
              line O 5.5,2 "b" right
              rightangle 0,2 5.5,2 O
              circle 1,2 0.22 fill blue
              arrow 1,2 3,2 "v" orange mid above
              height 110
      - title: Collisions with a pivoted body
        text: |
          A fixed pivot can push hard during an impact, so linear momentum is generally **not** conserved. That push has no lever arm about the pivot, so angular momentum about the pivot is.

          Suppose a 2 kg puck at 3 m/s hits a resting gate squarely and sticks 0.5 m from the hinge, about which the gate has $I = 1$ kg·m². The total inertia becomes $1 + 2(0.5)^2 = 1.5$ kg·m², so they turn at $3/1.5 = 2$ rad/s. Add an energy equation only if the collision is elastic.
    problems:
      - id: angular-momentum-of-a-particle
        title: Angular momentum from components
        skill: 2
        variants:
          - {m: 2, a: 3, b: 4, p: 5, q: 2}
          - {m: 0.5, a: 6, b: 2, p: 3, q: 4}
          - {m: 3, a: 2, b: 5, p: 2, q: 3}
        prompt: |
          A @{m} kg particle is at the position $(@{a}\hat{i} + @{b}\hat{j})$ m and has the velocity $(@{p}\hat{i} + @{q}\hat{j})$ m/s. What is the $z$-component of its angular momentum about the origin, with counterclockwise as positive?
        number:
          answer: m * (a * q - b * p)
          unit: kg·m²/s
          slips:
            - value: m * (a * q + b * p)
              why: That adds both terms, but moving in the $+x$ direction above the origin is clockwise.
            - value: m * (b * p - a * q)
              why: That reverses the cross product, which must have the position first.
        verify: near(answer, m * (a^2 + b^2) * slope(f(t) = atan2(b + q * t, a + p * t), 0), 0.0001)
        steps:
          - title: Pair the motion along y with its lever arm
            text: |
              The particle is @{a} m to the right of the origin, so moving toward $+y$ carries it counterclockwise: $@{a} \times @{q} = @{a * q}$ m²/s.
          - title: Pair the motion along x with its lever arm
            text: |
              It is @{b} m above the origin, so moving toward $+x$ carries it clockwise: $@{b} \times @{p} = @{b * p}$ m²/s.
          - title: Subtract and include the mass
            text: |
              In kg·m²/s,
              $$L_z = @{m}(@{a * q} - @{b * p}) = @{m * (a * q - b * p)}$$
        takeaway: Each velocity component contributes angular momentum through the coordinate perpendicular to it.
      - id: reversing-a-flywheel
        title: Time to reverse a flywheel
        skill: 2
        variants:
          - {J: 2, w: 9, c: 2}
          - {J: 0.5, w: 24, c: 3}
          - {J: 4, w: 20, c: 5}
        let:
          L: J * w
        prompt: |
          A flywheel with a rotational inertia of @{J} kg·m² spins at @{w} rad/s. From $t = 0$, a net torque of size $\tau = ct$ acts against that original rotation, where $c = @{c}$ N·m/s. When is the flywheel spinning at @{w} rad/s in the opposite direction?
        choice:
          show: '$t = @{fix(it, 1)}$ s'
          right: {value: sqrt(4 * L / c)}
          wrong:
            - value: sqrt(2 * L / c)
              why: That is when the flywheel is momentarily at rest. It needs as much angular impulse again.
            - value: 2 * sqrt(2 * L / c)
              why: That doubles the time taken to stop, but the torque is larger during the second stage.
            - value: 2 * L / c
              why: That treats $c$ as a constant torque. The torque keeps growing.
        verify: near(ode(f(t, y) = -c * t / J, 0, w, answer), -w, 0.0001)
        steps:
          - title: Find the change in angular momentum
            text: |
              It starts at $@{J} \times @{w} = @{L}$ kg·m²/s and ends at the opposite value, a change of size @{2 * L} kg·m²/s.
          - title: Write the angular impulse up to a time t
            text: |
              The torque is given in terms of time, so integrate over time.
              $$\int_0^t ct\,dt = \tfrac12 ct^2$$
          - title: Match the impulse to the change
            text: |
              Solve $\tfrac12 ct^2 = @{2 * L}$ for the positive root.
              $$t = \sqrt{\frac{2 \times @{2 * L}}{@{c}}} = @{sqrt(4 * L / c)}\ \text{s}$$
        takeaway: Reversing a spin takes twice the angular impulse of stopping it, which need not mean twice the time.
      - id: torque-arch-over-angle
        title: Spin gained in half a turn
        skill: 1
        kind: chain
        variants:
          - {A: 8, J: 2, w: 3}
          - {A: 18, J: 0.5, w: 5}
          - {A: 12, J: 0.75, w: 6}
        let:
          K: J * w^2 / 2
        prompt: |
          A crank with a rotational inertia of @{J} kg·m² is turning at @{w} rad/s when $\theta = 0$. Over the next half turn, the net torque on it follows the sine curve shown, in the direction of its rotation. What is its angular speed at $\theta = \pi$?
        figures:
          - alt: Torque against angle is one arch of a sine curve, from 0 to π radians, with a peak of @{A} N·m.
            plot: |
              x 0..pi "θ (rad)" radians
              y 0..20 "τ (N·m)" step=2
              axes height=190
              fn @{A}*sin(x)
        choice:
          show: '@{fix(it, 1)} rad/s'
          right: {value: sqrt(w^2 + 4 * A / J)}
          wrong:
            - value: sqrt(4 * A / J)
              why: That starts the crank from rest, leaving out its @{K} J of kinetic energy.
            - value: sqrt(w^2 + 2 * pi * A / J)
              why: That applies the peak torque through the whole half turn.
            - value: w + 2 * A / J
              why: That treats the area as an angular impulse, but the horizontal axis is angle and not time.
        verify: near(answer, ode(f(q, y) = A * sin(q) / (J * y), 0, w, pi), 0.0001)
        steps:
          - title: Integrate the torque over the angle
            text: |
              The curve is $\tau = @{A}\sin\theta$, and the integral of $\sin\theta$ from 0 to $\pi$ is 2. The work is $2 \times @{A} = @{2 * A}$ J.
          - title: Add the starting kinetic energy
            text: |
              The crank had $\tfrac12(@{J})(@{w})^2 = @{K}$ J, so it ends with @{K + 2 * A} J.
          - title: Convert to an angular speed
            text: |
              Solve $K = \tfrac12 I\omega^2$.
              $$\omega = \sqrt{\frac{2 \times @{K + 2 * A}}{@{J}}} = @{sqrt(w^2 + 4 * A / J)}\ \text{rad/s}$$
        takeaway: The area under a graph of torque against angle is work, so it adds to energy and not to angular speed.
      - id: unwinding-chain-on-a-drum
        title: A heavy cable unwinding from a drum
        skill: 1
        kind: chain
        variants:
          - {n: 4}
          - {n: 6}
          - {n: 8}
        prompt: |
          A thin, uniform cable of mass $m$ and length $L$ is wound on a drum that turns on a frictionless, horizontal axle. The drum is a solid cylinder of mass $@{n}m$, with $I = \tfrac12 MR^2$ and $R$ much less than $L$. The cable starts to unwind from rest under its own weight. How fast is it moving just as all of it has unwound?
        choice:
          show: '$\sqrt{@{coef(frac(it), "gL")}}$'
          right: {value: 1 / (1 + n / 2)}
          wrong:
            - value: 2 / (1 + n / 2)
              why: That applies the full weight of the cable from the start. Only the part that hangs exerts a torque.
            - value: 2 / n
              why: That gives all the energy to the drum, but the cable is moving too.
            - value: 1 / (1 + n)
              why: That moves all of the drum's mass at the speed of its rim, as if it were a hoop.
        verify: near(answer * (1 + integrate(f(r) = 2 * n * r^3, 0, 1)) / 2, integrate(h(s) = s, 0, 1))
        steps:
          - title: Write the torque of the hanging weight
            text: |
              After the drum turns through $\theta$, a length $R\theta$ hangs at a lever arm $R$.
              $$\tau = \frac{mg}{L}R^2\theta$$
          - title: Integrate until the cable runs out
            text: |
              That happens at $\theta = L/R$.
              $$W = \frac{mgR^2}{L}\cdot\frac{L^2}{2R^2} = \tfrac12 mgL$$
              This matches the cable's center of mass dropping by $L/2$.
          - title: Share the work between the drum and the cable
            text: |
              With $\omega = v/R$, the drum has $\tfrac12 I\omega^2 = \tfrac12(@{n / 2}m)v^2$, and the cable has $\tfrac12 mv^2$.
              $$\tfrac12(@{n / 2 + 1}m)v^2 = \tfrac12 mgL$$
              So $v = \sqrt{@{frac(1, n / 2 + 1)}gL}$.
        takeaway: When a torque grows with the angle turned, integrate it and give the work to everything that moves.
      - id: clay-on-a-turntable-rim
        title: Clay that hits a disk off center
        skill: 3
        kind: chain
        variants:
          - {n: 4, f: 1/2}
          - {n: 6, f: 2/3}
          - {n: 2, f: 3/4}
        prompt: |
          A uniform disk of mass $@{n}m$ and radius $R$, with $I = \tfrac12 MR^2$, is at rest on a fixed, frictionless vertical axle. A small lump of clay of mass $m$ flies horizontally at speed $v$ along a line that passes $b = @{frac(f)}R$ from the axle. It sticks to the rim. What is the angular speed afterward?
        figures:
          - alt: Seen from above, clay moves along a line that passes a distance b from the center of a disk and meets its rim.
            diagram: |
              circle 0,0 2.4 fill
              point 0,0
              line -4,@{2.4 * f} 1,@{2.4 * f} dashed gray
              line 0,0 0,@{2.4 * f} "b" right
              line 0,0 2.4<-40 "R" below-left
              circle -6,@{2.4 * f} 0.2 fill orange
              arrow -5.8,@{2.4 * f} -4,@{2.4 * f} "v" orange mid above
              height 150
        choice:
          show: '$@{frac(it)}\,v/R$'
          right: {value: f / (n / 2 + 1)}
          wrong:
            - value: 1 / (n / 2 + 1)
              why: That uses $R$ as the lever arm, as if the clay arrived along a tangent.
            - value: f / (n / 2 + f^2)
              why: That leaves the clay a distance $b$ from the axle. It ends up on the rim.
            - value: f / (n + 1)
              why: That gives the disk the inertia $MR^2$, as if all of its mass moved with the clay.
        verify: 'L = cross([-sqrt(1 - f^2), f, 0], [1, 0, 0]); near(answer * (1 + integrate(h(r) = 2 * n * r^3, 0, 1)), norm(L))'
        steps:
          - title: Find the quantity that survives the impact
            text: |
              The axle pushes on the disk but exerts no torque about itself. The clay brings in the angular momentum
              $$L = mvb = @{frac(f)}mvR$$
          - title: Find the inertia afterward
            text: |
              The clay now circles at the full radius.
              $$I = \tfrac12(@{n}m)R^2 + mR^2 = @{n / 2 + 1}mR^2$$
          - title: Divide to get the angular speed
            text: |
              Both turn together, so $\omega = L/I$.
              $$\omega = @{frac(f / (n / 2 + 1))}\,\frac{v}{R}$$
        takeaway: The incoming lever arm is the distance to the line of motion, while the final inertia uses the distance to the particle.
      - id: puck-stopped-by-a-rod
        title: An elastic hit that stops the puck
        skill: 3
        kind: chain
        variants:
          - {f: 1/2}
          - {f: 2/3}
          - {f: 3/4}
        prompt: |
          A uniform rod of length $L$ lies at rest on a frictionless table. It is pivoted at one end, about which $I = \tfrac13 ML^2$. A small puck of mass $m$ hits it at right angles, a distance $d = @{frac(f)}L$ from the pivot. The collision is elastic and leaves the puck at rest. What is the rod's mass $M$?
        figures:
          - alt: Seen from above, a rod is pivoted at its left end. A puck approaches it at right angles, a distance d from the pivot.
            diagram: |
              beam 0,0 8,0
              point 0,0 "pivot" below orange
              dim 0,0 @{8 * f},0 "d" above
              circle @{8 * f},-2.4 0.25 fill blue
              arrow @{8 * f},-2.15 @{8 * f},-0.6 blue
              text @{8 * f + 0.7},-2.4 "m"
              height 140
        choice:
          show: '$@{coef(frac(it), "m")}$'
          right: {value: 3 * f^2}
          wrong:
            - value: '1'
              why: Equal masses trade velocities only when both are free to slide. The rod is pivoted and its parts move at different speeds.
            - value: 3 * f
              why: That makes the rod's tip move at the puck's speed. It is the point of contact that does so.
            - value: 12 * f^2
              why: That uses the rod's inertia about its center, but it turns about its end.
        verify: 'w = f / (answer / 3); near(integrate(h(s) = answer * (w * s)^2, 0, 1), 1)'
        steps:
          - title: Conserve angular momentum about the pivot
            text: |
              The puck hands all of its angular momentum to the rod, so $I\omega = mvd$.
          - title: Conserve kinetic energy
            text: |
              The rod's energy can be written as $(I\omega)^2/(2I)$.
              $$\tfrac12 mv^2 = \frac{(mvd)^2}{2I}$$
              This requires $I = md^2$.
          - title: Put in the rod's inertia and the distance
            text: |
              We need $\tfrac13 ML^2 = @{frac(f^2)}mL^2$, so
              $$M = @{frac(3 * f^2)}m$$
        takeaway: At the point of impact, a pivoted body acts like a free mass equal to its inertia over the distance squared.
  - id: rolling-and-slipping
    title: Rolling and Slipping
    cards:
      - title: Rolling links two motions
        text: |
          Without slipping, $v = R\omega$ and $a = R\alpha$. For a body with $I = \beta MR^2$ about its center,
          $$K = \tfrac12(1 + \beta)Mv^2$$
          Static friction on a fixed surface does no work, so mechanical energy is conserved.

          For forces, write one equation for translation and one for torque about the center. On a slope, $Mg\sin\theta - f = Ma$ and $fR = I\alpha$, so $f = \beta Ma$. A hoop has $\beta = 1$ and accelerates at $\tfrac12 g\sin\theta$.
        figures:
          - alt: A wheel on a slope. Its weight acts down from its center, the normal force points away from the slope, and friction acts up the slope at the point of contact.
            diagram: |
              polygon 0,0 8*cos(25deg),0 8<25
              angle 6,0 0,0 8<25 "θ"
              point P 5<25 hidden
              point C P+1.1<115 ""
              circle C 1.1
              arrow C angle=-90 length=2.2 "Mg" orange
              arrow C angle=115 length=2 "F_N" green left
              arrow P P+2<25 "f" red above
              height 150
      - title: When friction cannot keep up
        text: |
          Rolling is possible only if the friction that it needs is at most $\mu_sF_N$.

          If $v \ne R\omega$, the contact point slides and **kinetic** friction acts against that sliding. It changes $v$ at the rate $f/M$ and $\omega$ at the rate $fR/I$, raising one while it lowers the other, until $v = R\omega$.

          A hoop thrown along the floor at 6 m/s with no spin loses $v$ exactly as fast as it gains $R\omega$. It ends up rolling at 3 m/s.
    problems:
      - id: rotational-share-of-energy
        title: How much of the energy is spin
        skill: 4
        prompt: |
          Each body rolls without slipping, and its rotational inertia about its center is given. Match it to the fraction of its total kinetic energy that is rotation about its center.
        match:
          - left: Hoop, $MR^2$
            right: $1/2$
            why: Its rotational and translational energies are equal.
          - left: Hollow ball, $\tfrac23 MR^2$
            right: $2/5$
            why: It has two parts of rotation for three of translation.
          - left: Disk, $\tfrac12 MR^2$
            right: $1/3$
            why: It has one part of rotation for two of translation.
          - left: Solid ball, $\tfrac25 MR^2$
            right: $2/7$
            why: It has two parts of rotation for five of translation.
        steps:
          - title: Write the rotational energy in terms of speed
            text: |
              With $I = \beta MR^2$ and $\omega = v/R$, the radius cancels.
              $$\tfrac12 I\omega^2 = \beta \cdot \tfrac12 Mv^2$$
          - title: Divide by the total
            text: |
              Translation adds one more $\tfrac12 Mv^2$, so the rotational share is $\beta/(1 + \beta)$.
          - title: Evaluate for each shape
            text: |
              The values $\beta = 1$, $\tfrac23$, $\tfrac12$ and $\tfrac25$ give shares of $\tfrac12$, $\tfrac25$, $\tfrac13$ and $\tfrac27$.
        takeaway: The shape alone decides how a rolling body's kinetic energy is divided.
      - id: falling-yo-yo
        title: A yo-yo's acceleration
        skill: 4
        variants:
          - {n: 2}
          - {n: 3}
          - {n: 4}
        let:
          B: n^2 / 2
        prompt: |
          A yo-yo of mass $M$ and outer radius $R$ has $I = \tfrac12 MR^2$. Its thin string is wound on an axle of radius $R/@{n}$. The top of the string is held still, and the yo-yo descends as the vertical string unwinds without slipping. What is the size of its acceleration?
        choice:
          show: '$@{coef(frac(it), "g")}$'
          right: {value: 1 / (1 + B)}
          wrong:
            - value: 2 / 3
              why: That winds the string on the outer rim. On a thin axle, the yo-yo must spin much faster for the same descent.
            - value: 1 / B
              why: That sets the tension equal to the weight, which would leave no net force to accelerate the yo-yo.
            - value: '1'
              why: That is free fall. The string must pull upward to provide the torque that spins the yo-yo.
        verify: 'v2 = 2 * answer; near(v2 / 2 + v2 * n^2 / 4, 1)'
        steps:
          - title: Link the spin to the descent
            text: |
              The yo-yo rolls down the string on its axle, so $\alpha = a/r$ with $r = R/@{n}$.
          - title: Find the tension from its torque
            text: |
              About the center, $Tr = I\alpha$.
              $$T = \frac{Ia}{r^2} = \frac{@{n^2}}{2}Ma$$
          - title: Apply the second law vertically
            text: |
              Substitute that tension into $Mg - T = Ma$.
              $$a = \frac{g}{1 + @{B}} = @{frac(1 / (1 + B))}g$$
        takeaway: The radius in the rolling condition is the one where the string or surface touches.
      - id: steepest-slope-for-rolling
        title: The steepest slope without slipping
        skill: 5
        kind: chain
        variants:
          - {body: solid cylinder, B: 1/2, u: 0.3}
          - {body: solid sphere, B: 2/5, u: 0.2}
          - {body: thin spherical shell, B: 2/3, u: 0.4}
        let:
          t: u * (1 + B) / B
        prompt: |
          A uniform @{body}, with $I = @{frac(B)}MR^2$, is released on an incline. The coefficient of static friction is @{u}. What is the steepest angle at which it can roll down without slipping?
        choice:
          show: '@{round(it)}°'
          right: {value: atand(t)}
          wrong:
            - value: atand(u)
              why: That is the limit for a block at rest. Friction on a rolling body need not cancel the whole downhill pull.
            - value: atand(u * (1 + B))
              why: That sets friction equal to $Ma$, the net force. The friction needed is only $@{frac(B)}Ma$.
            - value: atand(u / B)
              why: That finds the friction from an acceleration of $g\sin\theta$, but friction itself reduces the acceleration.
        verify: 'fr = u * cosd(answer); near(sind(answer) - fr, fr / B)'
        steps:
          - title: Find the friction that rolling requires
            text: |
              The torque equation gives $f = @{frac(B)}Ma$. Putting that into $Mg\sin\theta - f = Ma$ and eliminating $a$,
              $$f = @{frac(B / (1 + B))}Mg\sin\theta$$
          - title: Set it equal to the most that the surface can supply
            text: |
              That limit is $\mu_sMg\cos\theta$, so the weight cancels.
              $$\tan\theta = @{frac((1 + B) / B)} \times @{u} = @{t}$$
          - title: Find the angle
            text: |
              The inverse tangent of @{t} is about @{round(atand(t))}°. On a steeper slope, the spin falls behind the speed.
        takeaway: Solve for the friction that rolling needs, and only then compare it with the static limit.
      - id: roller-pulled-from-the-top
        title: Friction on a roller pulled at its top
        skill: 4
        kind: chain
        variants:
          - {B: 1/2}
          - {B: 2/3}
          - {B: 3/5}
        let:
          f: (1 - B) / (1 + B)
        prompt: |
          A roller of mass $M$ and radius $R$ has $I = @{frac(B)}MR^2$. A light tape wound on it leaves from the top and is pulled forward with a horizontal force $F$. The roller does not slip on the level floor. What friction force does the floor exert on it?
        figures:
          - alt: A roller stands on the floor. A tape leaves its top horizontally and is pulled to the right with the force F.
            diagram: |
              ground -3,0 5,0
              circle 0,1.5 1.5 fill
              point 0,1.5
              arrow 0,3 3.8,3 "F" orange
              height 120
        choice:
          show: '$@{coef(frac(abs(it)), "F")}$, @{it > 0 ? "forward" : "backward"}'
          right: {value: f}
          wrong:
            - value: -f
              why: That assumes that friction opposes the motion. It opposes slipping, and the tape alone would spin the roller too fast.
            - value: '-1'
              why: That has static friction cancel the pull, as for a box at rest. The roller accelerates without slipping.
            - value: 2 / (1 + B)
              why: That is the whole net force, of which the tape supplies $F$.
        verify: near(1 + answer, (1 - answer) / B)
        steps:
          - title: Guess a direction and write both equations
            text: |
              Take the friction $f$ as forward. It then helps the translation and opposes the spin. Dividing the torque equation by $R$ and using $a = R\alpha$,
              $$\begin{aligned} F + f &= Ma \\ F - f &= @{frac(B)}Ma \end{aligned}$$
          - title: Add them to find the acceleration
            text: |
              Friction cancels, leaving $2F = @{frac(1 + B)}Ma$. So $Ma = @{frac(2 / (1 + B))}F$.
          - title: Find the friction and read its sign
            text: |
              The net force is greater than the pull.
              $$f = @{frac(2 / (1 + B))}F - F = @{frac(f)}F$$
              It came out positive, so friction does point forward.
        takeaway: Static friction on a rolling body can point either way, so guess a direction and let the sign decide.
      - id: spinning-wheel-set-down
        title: A spinning wheel set on the floor
        skill: 5
        kind: chain
        variants:
          - {B: 1/2}
          - {B: 2/3}
          - {B: 3/4}
        let:
          s: B / (1 + B)
        prompt: |
          A wheel with $I = @{frac(B)}MR^2$ spins about its horizontal axis with kinetic energy $K_0$. It is set gently on a rough, level floor with no forward velocity. It slips for a while and then rolls. What is its total kinetic energy once it is rolling?
        choice:
          show: '$@{coef(frac(it), "K_0")}$'
          right: {value: s}
          wrong:
            - value: '1'
              why: Friction dissipates nothing during rolling, but it does while the wheel is slipping.
            - value: s^2
              why: That counts only the remaining spin. The wheel is now moving forward as well.
            - value: 1 - s
              why: That is the energy that friction dissipates, not the energy that remains.
        verify: 'T = root(f(t) = 3 * t - (1 - 3 * t / B), 0, 1); heat = integrate(h(t) = 3 * (1 - 3 * t / B - 3 * t), 0, T); near(answer, 1 - heat / (B / 2))'
        steps:
          - title: Relate the two effects of one friction force
            text: |
              Its impulse $J$ gives the wheel $Mv = J$ and removes the angular momentum $JR$.
              $$I\omega = I\omega_0 - MvR$$
          - title: Apply the condition that ends the slipping
            text: |
              With $v = R\omega$, this becomes $(I + MR^2)\omega = I\omega_0$.
              $$\frac{\omega}{\omega_0} = @{frac(B)} \div @{frac(1 + B)} = @{frac(s)}$$
          - title: Total the energy of the rolling wheel
            text: |
              Spin and translation together make $\tfrac12(I + MR^2)\omega^2$. Since $(I + MR^2)\omega = I\omega_0$, that equals $\tfrac12 I\omega_0\omega$, so
              $$K = K_0\,\frac{\omega}{\omega_0} = @{frac(s)}K_0$$
        takeaway: The final rolling state follows from impulse alone, so it does not depend on how rough the floor is.
      - id: skid-length-of-a-ball
        title: How far a bowling ball skids
        skill: 5
        kind: chain
        variants:
          - {v: 7, u: 0.2}
          - {v: 7, u: 0.1}
          - {v: 5.6, u: 0.2}
        let:
          a: 10 * u
          T: v / (3.5 * a)
          w: 5 * v / 7
        prompt: |
          A uniform ball, with $I = \tfrac25 MR^2$, is sent along a level lane at @{v} m/s with no spin. The coefficient of kinetic friction is @{u}. How far does it travel before it rolls without slipping? Use $g = 10$ m/s².
        choice:
          show: '@{fix(it, 1)} m'
          right: {value: (v + w) * T / 2}
          wrong:
            - value: v * T
              why: That has the right time but keeps the launch speed, although friction slows the ball as it skids.
            - value: v^2 / (2 * a)
              why: That lets kinetic friction act until the ball stops. It ends as soon as the ball rolls.
            - value: 0.32 * v^2 / a
              why: That waits for $R\omega$ to reach the launch speed. It only has to meet the falling speed of the center.
        verify: 'roll = v / (1 + 2 / 5); near(10 * u * answer, (v^2 - roll^2) / 2)'
        steps:
          - title: Track the speed and the spin separately
            text: |
              Friction slows the center at $\mu g = @{a}$ m/s². Its torque $\mu MgR$ raises $R\omega$ at $\tfrac52\mu g$. In SI units,
              $$v = @{v} - @{coef(a, "t")} \qquad R\omega = @{2.5 * a}t$$
          - title: Find when they meet
            text: |
              Slipping ends when $v = R\omega$.
              $$t = \frac{@{v}}{@{a} + @{2.5 * a}} = @{T}\ \text{s}$$
              The speed is then @{w} m/s.
            figures:
              - alt: The speed falls from @{v} m/s while the rim speed rises from zero. They meet at @{w} m/s after @{T} s and then stay constant.
                plot: |
                  x 0..3 "t (s)" step=1
                  y 0..8 "m/s" step=2
                  axes height=130
                  line 0,@{v} @{T},@{w} 3,@{w} "v"
                  line 0,0 @{T},@{w} "Rω" dashed
          - title: Find the distance covered in that time
            text: |
              The deceleration is constant, so average the two speeds.
              $$\frac{@{v} + @{w}}{2} \times @{T} = @{(v + w) * T / 2}\ \text{m}$$
        takeaway: While a ball skids, its speed and spin change independently until they satisfy the rolling condition.
  - id: orbits-and-escape
    title: Orbits and Escape
    cards:
      - title: Energy in a gravitational field
        text: |
          With zero at infinite separation, $U = -GMm/r$, where $r$ runs from center to center. A body can escape when its total energy is at least zero, which needs a speed of $\sqrt{2GM/r}$.

          In a **circular** orbit, gravity supplies $mv^2/r$, so
          $$K = \frac{GMm}{2r} \qquad E = -\frac{GMm}{2r}$$
          A satellite with 3 GJ of kinetic energy in such an orbit has $U = -6$ GJ. It needs 3 GJ more to escape. If both bodies move, count the kinetic energy of each but the potential energy once.
      - title: Two laws for an ellipse
        text: |
          Gravity points at the planet, so it exerts no torque about it. Both energy and angular momentum stay constant around an orbit.

          At the nearest and farthest points, the velocity is perpendicular to the radius, so
          $$r_1v_1 = r_2v_2$$
          A satellite that is 4 times as far away at one end moves a quarter as fast there. Put that link into the energy equation to find the speeds themselves.
        figures:
          - alt: An elliptical orbit with a planet at its left focus. The velocity is large at the near end and small at the far end.
            diagram: |
              ellipse 0,0 4 3.2 gray
              circle -2.4,0 0.35 fill blue
              line -4,0 -2.75,0 "r_1" dashed above
              line -2.05,0 4,0 "r_2" dashed above
              arrow -4,0 -4,-3.2 "v_1" orange left
              arrow 4,0 4,0.8 "v_2" orange right
              height 150
    problems:
      - id: escape-from-a-scaled-planet
        title: Escape speed from size and density
        skill: 6
        variants:
          - {r: 3, d: 1/4}
          - {r: 1/2, d: 4/9}
          - {r: 9, d: 1/9}
        prompt: |
          The escape speed from the surface of spherical planet X is $v$. Spherical planet Y has $@{frac(r)}$ times the radius of X and $@{frac(d)}$ of its average density. What is the escape speed from the surface of Y?
        choice:
          show: '$@{sig(it, 2)}\,v$'
          right: {value: r * sqrt(d)}
          wrong:
            - value: sqrt(d / r)
              why: That scales the mass by the density alone, but the volume changes too.
            - value: r^2 * d
              why: That is the factor for $M/R$, and so for the square of the escape speed.
            - value: sqrt(r * d)
              why: That scales the mass with the square of the radius. A sphere's volume goes with the cube.
        verify: near(answer^2, integrate(f(s) = d * r^3 / s^2, r, Infinity), 0.0001)
        steps:
          - title: Find what escape speed depends on
            text: |
              Escape needs $\tfrac12 mv^2 = GMm/R$, so $v^2$ is proportional to $M/R$.
          - title: Replace mass with density
            text: |
              Mass is proportional to $\rho R^3$. That makes $v^2$ proportional to $\rho R^2$, and $v$ to $R\sqrt{\rho}$.
          - title: Apply both factors
            text: |
              The escape speed is multiplied by
              $$@{frac(r)} \times \sqrt{@{frac(d)}} \approx @{sig(r * sqrt(d), 2)}$$
        takeaway: At a fixed density, escape speed grows in proportion to a planet's radius.
      - id: orbit-decay
        title: A satellite in thin air
        skill: 6
        prompt: |
          Slight air resistance makes a satellite spiral slowly inward, through a series of nearly circular orbits. What happens to its kinetic energy, and why?
        choice:
          right: It rises, as gravity does more work than drag removes
          wrong:
            - text: It falls, as drag is the only force that does any work
              why: Gravity does no work on an exact circle, but this satellite is descending, so gravity does positive work.
            - text: It rises, as its angular momentum stays constant
              why: Drag exerts a torque about the planet's center, so the angular momentum falls.
            - text: It stays the same, as gravity's work just offsets that of drag
              why: A smaller circular orbit requires a greater speed, so the two cannot just cancel.
        steps:
          - title: Find how speed depends on the orbit's radius
            text: |
              Each lap is nearly circular, so $K = GMm/(2r)$. That grows as $r$ shrinks.
          - title: Compare the changes in energy
            text: |
              The potential energy is $-2K$ and the total is $-K$. If drag removes 1 J from the total, the kinetic energy rises by 1 J and the potential energy falls by 2 J.
          - title: Identify the source of the gain
            text: |
              In that descent gravity does 2 J of work while drag does $-1$ J. The net work is positive.
        takeaway: Slowly draining energy from a circular orbit lowers it and makes the satellite move faster.
      - id: energy-to-reach-orbit
        title: From the ground to a circular orbit
        skill: 6
        kind: chain
        variants:
          - {n: 2}
          - {n: 3}
          - {n: 4}
        prompt: |
          A probe of mass $m$ rests on a nonrotating planet of mass $M$ and radius $R$. It is put into a circular orbit at a height $@{n}R$ **above the surface**. By how much does the mechanical energy of the probe-planet system increase?
        choice:
          show: '$@{frac(it)}\,GMm/R$'
          right: {value: 1 - 1 / (2 * (n + 1))}
          wrong:
            - value: 1 - 1 / (n + 1)
              why: That only lifts the probe. It also needs kinetic energy to stay in orbit.
            - value: 1 - 1 / (2 * n)
              why: That uses the height as the orbit's radius, which is measured from the planet's center.
            - value: 1 / (2 * (n + 1))
              why: That is the kinetic energy in orbit, without the energy needed to climb there.
        verify: 'v = root(f(s) = s^2 / (n + 1) - 1 / (n + 1)^2, 0, 2); near(answer, integrate(h(r) = 1 / r^2, 1, n + 1) + v^2 / 2)'
        steps:
          - title: Find the energy on the ground
            text: |
              The probe is at rest a distance $R$ from the center, so $E = -GMm/R$.
          - title: Find the energy in orbit
            text: |
              The radius is $@{n + 1}R$, and the kinetic energy cancels half of the potential energy.
              $$E = -\frac{GMm}{2(@{n + 1}R)}$$
          - title: Subtract the first from the second
            text: |
              In units of $GMm/R$,
              $$-\frac{1}{@{2 * (n + 1)}} - (-1) = @{frac(2 * n + 1, 2 * n + 2)}$$
        takeaway: A body on the ground has only potential energy, so the formula for an orbit's energy does not apply to it.
      - id: two-spheres-fall-together
        title: Two spheres that fall together
        skill: 6
        kind: chain
        variants:
          - {n: 2}
          - {n: 3}
          - {n: 4}
        prompt: |
          Two small spheres, of masses $m$ and $@{n}m$, are released from rest a distance $d$ apart in deep space. They move under their mutual gravity alone. What is the speed of the **lighter** sphere when their separation is $d/2$?
        choice:
          show: '$\sqrt{@{coef(frac(it), "Gm")}/d}$'
          right: {value: 2 * n^2 / (n + 1)}
          wrong:
            - value: 2 * n
              why: That gives the lighter sphere all the energy, as if the heavier one were held still.
            - value: 2 * n / (n + 1)
              why: That gives both spheres the same speed, which would not keep their total momentum at zero.
            - value: n
              why: That shares the energy equally. With equal momenta, the lighter sphere has more of it.
        verify: 'closing = 2 * integrate(f(r) = (n + 1) / r^2, 0.5, 1); near(answer, closing * (n / (n + 1))^2)'
        steps:
          - title: Find the potential energy released
            text: |
              It falls from $-@{n}Gm^2/d$ to twice that, so the pair gains $@{n}Gm^2/d$ of kinetic energy.
          - title: Use momentum to link the speeds
            text: |
              The total momentum stays zero. If the lighter sphere has speed $v$, the heavier has $v/@{n}$, and their energy is
              $$\tfrac12 mv^2\left(1 + \frac{1}{@{n}}\right) = @{frac(n + 1, 2 * n)}mv^2$$
          - title: Equate the two and solve
            text: |
              Dividing $@{n}Gm^2/d$ by $@{frac(n + 1, 2 * n)}m$ gives $v^2$.
              $$v = \sqrt{@{frac(2 * n^2, n + 1)}Gm/d}$$
        takeaway: When both bodies are free, energy gives the total and momentum decides how it is shared.
      - id: speed-at-closest-approach
        title: Top speed on an elliptical orbit
        skill: 6
        kind: chain
        variants:
          - {n: 3}
          - {n: 4}
          - {n: 5}
        prompt: |
          A small satellite orbits a planet of mass $M$. Its distance from the planet's center varies from $r$ to $@{n}r$. What is its greatest speed?
        choice:
          show: '$\sqrt{@{coef(frac(it), "GM")}/r}$'
          right: {value: 2 * n / (n + 1)}
          wrong:
            - value: '1'
              why: That is the speed for a circle of radius $r$. The satellite must be faster there to swing out farther.
            - value: 2 * (1 - 1 / n)
              why: That brings the satellite to rest at the far point, where it still has angular momentum.
            - value: 2 / (n * (n + 1))
              why: That is the speed at the far point, where the satellite is slowest.
        verify: 's = ode(f(q, y) = [y[2], 1 / answer - y[1]], 0, [1, 0], pi); near(s[1], 1 / n, 0.001)'
        steps:
          - title: Link the speeds at the two ends
            text: |
              The speed $v$ is greatest at the near end. Angular momentum is conserved, so at the far end it is $v/@{n}$.
          - title: Conserve energy between the ends
            text: |
              The kinetic energy lost equals the potential energy gained. Per kilogram,
              $$\frac{v^2}{2}\left(1 - \frac{1}{@{n^2}}\right) = \frac{GM}{r}\left(1 - \frac{1}{@{n}}\right)$$
          - title: Solve for the speed
            text: |
              This reads $@{frac(n^2 - 1, 2 * n^2)}v^2 = @{frac(n - 1, n)}GM/r$, so
              $$v = \sqrt{@{frac(2 * n, n + 1)}GM/r}$$
              It lies between the circular speed and the escape speed at $r$.
        takeaway: The two ends of an ellipse give two equations, one from angular momentum and one from energy.
      - id: far-point-after-a-burn
        title: How far a boosted satellite swings out
        skill: 6
        kind: chain
        variants:
          - {p: 50}
          - {p: 20}
          - {p: 60}
        let:
          k: 1 + p / 100
        prompt: |
          A satellite is in a circular orbit of radius $r$. A brief push along its direction of motion raises its **kinetic energy** by @{p}%, with no change in its mass. What is its greatest distance from the planet's center in the new orbit?
        choice:
          show: '$@{sig(it, 3)}\,r$'
          right: {value: k / (2 - k)}
          wrong:
            - value: 2 / (2 - k)
              why: That turns all the kinetic energy into potential energy, but the satellite is still moving at the far point.
            - value: 1 / (2 - k)
              why: That is the radius of a circular orbit with the new energy. The real orbit is an ellipse that still passes through $r$.
            - value: k
              why: That is the radius of a circular orbit with the new angular momentum, which has less energy than this one.
        verify: 's = ode(f(q, y) = [y[2], 1 / (1 + p / 100) - y[1]], 0, [1, 0], pi); near(answer, 1 / s[1], 0.001)'
        steps:
          - title: Write the energies just after the push
            text: |
              Let $K$ be the kinetic energy in the circular orbit, where $U = -2K$. The push leaves $U$ alone, so the total is $@{k}K - 2K = @{k - 2}K$.
          - title: Write the energies at the far point
            text: |
              At a distance $nr$, constant angular momentum divides the speed by $n$.
              $$\frac{@{k}K}{n^2} - \frac{2K}{n} = @{k - 2}K$$
          - title: Solve, discarding the starting point
            text: |
              Multiplying by $n^2/K$ gives a quadratic. One root is $n = 1$, where the push happened.
              $$(n - 1)(@{2 - k}n - @{k}) = 0$$
              The other is $n = @{k}/@{2 - k} = @{k / (2 - k)}$.
        takeaway: A forward push turns a point of a circular orbit into the near end of an ellipse.
