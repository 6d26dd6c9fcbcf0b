skills:
  - Locate the center of mass of a continuous or composite body
  - Apply Newton's laws to bodies that are connected or in contact
  - Solve problems with friction, inclines and combinations of springs
  - Find the gravitational pull of spheres, shells and other extended bodies
  - Describe motion under a force that depends on speed
  - Analyze vertical circles, banked turns and circular orbits
lessons:
  - id: connected-bodies
    title: Connected Bodies, Friction and Springs
    cards:
      - title: Choose the system to suit the question
        text: |
          Newton's second law, $\sum\vec F = m\vec a$, holds for any body or group. For a group, internal forces cancel in third-law pairs, so use the **whole** to find the acceleration. Then isolate a **part** to expose an internal force.

          Here 12 N accelerates 6 kg at 2 m/s² on a frictionless floor. The only horizontal force on the front block is the contact force, so that is $2 \times 2 = 4$ N. Always put one axis along the acceleration.
        figures:
          - alt: A 12 N force pushes a 4 kg block, which pushes a 2 kg block in front of it.
            diagram: |
              ground -2,0 6,0
              block 2,0 2 1.5 "4 kg" resting
              block 3.75,0 1.5 1.1 "2 kg" resting
              arrow -1,0.75 1,0.75 "12 N" orange mid above
              height 100
      - title: Strings and springs
        text: |
          An ideal string has one tension throughout, and its fixed length links the motions of the bodies. A pulley that hangs in a loop of string is held by **two** strands, and lowering it 1 cm takes 2 cm of string.

          Springs side by side share a stretch, so their constants add. Springs end to end carry the same force, so their stretches add.
          $$\frac{1}{k_\text{series}} = \frac{1}{k_1} + \frac{1}{k_2}$$
      - title: Friction follows the normal force
        text: |
          $$f_s \le \mu_sF_N \qquad f_k = \mu_kF_N$$
          Static friction matches whatever tries to start a slide, up to its limit. Only after that limit is passed does the body accelerate.

          Find $F_N$ from the forces perpendicular to the surface. A 50 N box pulled by a rope whose upward component is 20 N presses on the floor with only 30 N. If a result depends on an angle that you may choose, set its derivative to zero to find the best one.
    problems:
      - id: springs-end-to-end
        title: Sharing a stretch between two springs
        skill: 3
        variants:
          - {n: 5}
          - {n: 3}
          - {n: 4}
        prompt: |
          Light springs of constants $k$ and $@{n}k$ are joined end to end, and one end of the pair is fixed to a wall. The other end is pulled until the pair is longer by $D$, and is held there. What force holds it?
        choice:
          show: '$@{coef(frac(it), "kD")}$'
          right: {value: n / (n + 1)}
          wrong:
            - value: n + 1
              why: That adds the constants, as if each spring were stretched by the whole of $D$.
            - value: (n + 1) / 2
              why: That averages the constants. The softer spring takes more of the stretch, and the pair is softer than either.
            - value: (n + 1) / n
              why: That adds the reciprocals of the numerical factors but does not invert the sum.
        verify: 's = root(f(z) = z - n * (1 - z), 0, 1); near(answer, s)'
        steps:
          - title: Decide what the two springs have in common
            text: |
              The joint between them has no net force on it, so both springs carry the same force $F$.
          - title: Add their stretches
            text: |
              Each stretches by the force over its own constant.
              $$D = \frac{F}{k} + \frac{F}{@{n}k} = \frac{@{n + 1}F}{@{n}k}$$
          - title: Solve for the force
            text: |
              This gives $F = @{frac(n, n + 1)}kD$, less than the softer spring alone would need for the same stretch.
        takeaway: Springs joined end to end share one force, and together they are softer than either.
      - id: middle-of-three-blocks
        title: A contact force in a row of blocks
        skill: 2
        variants:
          - {a: 1, b: 2, c: 4}
          - {a: 4, b: 3, c: 2}
          - {a: 2, b: 1, c: 5}
        let:
          S: a + b + c
        prompt: |
          A horizontal force $F$ pushes blocks P, Q and R across a level floor, and they speed up together. Their masses are @{a} kg, @{b} kg and @{c} kg, in that order. All have the same coefficient of kinetic friction with the floor. How hard does Q push on R?
        figures:
          - alt: Three blocks touch in a row. The force F pushes on P, which touches Q, which touches R.
            diagram: |
              ground -2,0 7,0
              block 1.75,0 1.5 1.2 "P" resting
              block 3.25,0 1.5 1.2 "Q" resting
              block 4.75,0 1.5 1.2 "R" resting
              arrow -1,0.6 1,0.6 "F" orange mid above
              height 100
        choice:
          show: '$@{coef(frac(it), "F")}$'
          right: {value: c / S}
          wrong:
            - value: '1'
              why: The applied force is not passed along whole. Part of it accelerates P and Q and overcomes their friction.
            - value: (b + c) / S
              why: That is the push of P on Q, which has to drive both Q and R.
            - value: (a + b) / S
              why: That is the part of $F$ used on P and Q. Block R receives the rest.
        verify: 's = inv([[a, 1, 0], [b, -1, 1], [c, 0, -1]]) * [100 - 3 * a, -3 * b, -3 * c]; near(100 * answer, s[3])'
        steps:
          - title: Apply the second law to the whole row
            text: |
              Contact forces cancel. With a total mass $M$, we have $F - \mu Mg = Ma$, so
              $$a + \mu g = \frac{F}{M}$$
          - title: Isolate the front block
            text: |
              The push $N$ from Q and the floor's friction are its only horizontal forces, so $N - \mu m_Rg = m_Ra$.
              $$N = m_R(a + \mu g)$$
          - title: Eliminate the unknowns together
            text: |
              The bracket is the one that the whole row gave, so the coefficient is never needed. R has @{c} kg of the @{S} kg.
              $$N = \frac{m_R}{M}F = @{frac(c, S)}F$$
        takeaway: When friction and inertia both scale with mass, a contact force is the share of the mass that lies ahead of it.
      - id: tension-in-a-heavy-rope
        title: Tension partway up a heavy rope
        skill: 2
        variants:
          - {n: 2, q: 4}
          - {n: 3, q: 3}
          - {n: 4, q: 4}
        prompt: |
          A crate of mass $@{n}m$ hangs from a uniform rope of mass $m$ and length $L$. An upward force $F$ on the top of the rope accelerates both upward. What is the tension in the rope a distance $L/@{q}$ below its top?
        choice:
          show: '$@{coef(frac(it), "F")}$'
          right: {value: (n + 1 - 1 / q) / (n + 1)}
          wrong:
            - value: '1'
              why: Tension is uniform only in a rope of negligible mass. Part of $F$ is used on the rope above this point.
            - value: n / (n + 1)
              why: That is the tension at the bottom, where the rope pulls only the crate.
            - value: (n + 1 / q) / (n + 1)
              why: That counts the length of rope above the point. The tension there pulls on what lies below.
        verify: 'acc = 200 / (n + 1) - 10; near(200 - 200 * answer - 10 / q, acc / q)'
        steps:
          - title: Treat the rope and crate as one body
            text: |
              Their total mass is $@{n + 1}m$, and $F$ must both support and accelerate it.
              $$F = @{n + 1}m(g + a)$$
          - title: Isolate everything below the point
            text: |
              That is the crate and $@{frac(q - 1, q)}$ of the rope, with the same acceleration.
              $$T = @{frac(n + 1 - 1 / q)}m(g + a)$$
          - title: Divide one equation by the other
            text: |
              The factor $m(g + a)$ cancels.
              $$\frac{T}{F} = @{frac(n + 1 - 1 / q)} \div @{n + 1} = @{frac((n + 1 - 1 / q) / (n + 1))}$$
        takeaway: In a rope with mass, the tension at a point is proportional to the mass that it has to pull.
      - id: block-riding-a-wedge
        title: Keeping a block still on a moving wedge
        skill: 3
        kind: chain
        prompt: |
          A block of mass $m$ is on a wedge of mass $M$ and angle $\theta$, which is on a level floor. All surfaces are frictionless. What horizontal force $F$ on the wedge keeps the block from sliding up or down it?
        figures:
          - alt: A wedge slopes down to the right at the angle θ, with a block on its slope. The force F pushes its vertical left face to the right.
            diagram: |
              ground -2.5,0 7,0
              polygon 0,0 6,0 0,3.464
              text 1.2,0.9 "M"
              angle 0,3.464 6,0 0,0 "θ"
              block 2.8,2.425 1.3 1 "m" angle=-30
              arrow -2,1.4 0,1.4 "F" orange mid above
              height 150
        choice:
          right: $(M + m)g\tan\theta$
          wrong:
            - text: $(M + m)g\sin\theta$
              why: That uses the acceleration of a block sliding down a fixed slope. This block accelerates horizontally.
            - text: $Mg\tan\theta$
              why: That is the net force on the wedge alone. The applied force must accelerate the block too.
            - text: $(M + m)g\sin\theta\cos\theta$
              why: That takes the normal force to be $mg\cos\theta$, which needs zero acceleration perpendicular to the slope.
        verify: 'acc = root(f(a) = a * cos(0.6) - 10 * sin(0.6), 0, 50); near(7 * acc, 70 * tan(0.6)) and answer == "$(M + m)g\tan\theta$"'
        steps:
          - title: Choose axes along the block's acceleration
            text: |
              The block moves with the wedge, so it accelerates horizontally. Only its weight and the tilted normal force act on it.
              $$\begin{aligned} F_N\cos\theta &= mg \\ F_N\sin\theta &= ma \end{aligned}$$
          - title: Eliminate the normal force
            text: |
              Dividing the second equation by the first gives $a = g\tan\theta$.
          - title: Give both bodies that acceleration
            text: |
              The applied force is the only external horizontal force on the pair.
              $$F = (M + m)g\tan\theta$$
        takeaway: On an accelerating slope, resolve along the actual acceleration and do not assume the usual normal force.
      - id: growing-push-with-friction
        title: A push that grows until a crate slides
        skill: 3
        kind: chain
        variants:
          - {m: 2, c: 4, s: 0.6, k: 0.4, T: 5}
          - {m: 5, c: 10, s: 0.4, k: 0.3, T: 5}
          - {m: 4, c: 10, s: 0.5, k: 0.2, T: 4}
        let:
          t0: 10 * s * m / c
          a0: 10 * (s - k)
          a1: c * T / m - 10 * k
          v: (a0 + a1) * (T - t0) / 2
        prompt: |
          A @{m} kg crate rests on a level floor, with $\mu_s = @{s}$ and $\mu_k = @{k}$. Starting at $t = 0$, it is pushed by a horizontal force $F = ct$, where $c = @{c}$ N/s. What is its speed at $t = @{T}$ s? Use $g = 10$ m/s².
        choice:
          show: '@{fix(it, 1)} m/s'
          right: {value: v}
          wrong:
            - value: c * T^2 / (2 * m) - 10 * k * T
              why: That integrates the push minus kinetic friction from $t = 0$. The net force is zero until the crate slips at @{t0} s.
            - value: c * (T - t0)^2 / (2 * m)
              why: That keeps friction at its greatest static value after the crate has begun to slide.
            - value: a1 * (T - t0)
              why: That uses the final acceleration for the whole slide, but the push is still growing.
        verify: 'start = root(f(t) = c * t - s * m * 10, 0, T); near(answer, ode(h(t, y) = (c * t - k * m * 10) / m, start, 0, T), 0.0001)'
        steps:
          - title: Find when the crate breaks free
            text: |
              Static friction cancels the push until it reaches $\mu_smg = @{10 * s * m}$ N.
              $$t = \frac{@{10 * s * m}}{@{c}} = @{t0}\ \text{s}$$
          - title: Write the acceleration while it slides
            text: |
              Friction drops to $\mu_kmg = @{10 * k * m}$ N, so in SI units
              $$a = \frac{@{c}t - @{10 * k * m}}{@{m}}$$
              This is @{a0} m/s² at @{t0} s and @{a1} m/s² at @{T} s.
          - title: Integrate over the sliding time only
            text: |
              The acceleration is linear in time, so its integral is the area of a trapezoid.
              $$v = \frac{@{a0} + @{a1}}{2} \times @{T - t0} = @{v}\ \text{m/s}$$
        takeaway: Use static friction to find when motion starts, and integrate with kinetic friction from that moment.
      - id: movable-pulley
        title: A block hung from a movable pulley
        skill: 2
        kind: chain
        variants:
          - {n: 4}
          - {n: 3}
          - {n: 6}
        prompt: |
          A cart of mass $m$ is on a frictionless table. A string runs from it over a fixed pulley, under a movable pulley and up to the ceiling. A block of mass $@{n}m$ hangs from the movable pulley. The string and pulleys are ideal. What is the size of the **block's** acceleration?
        figures:
          - alt: A string leads from a cart on a table, over a pulley at the edge, down around a movable pulley and straight up to the ceiling. A block hangs from the movable pulley.
            diagram: |
              ground 0,0 4.6,0
              block 2,0 1.5 1 "m" resting
              line 2.75,0.5 5,0.5
              pulley 5,0.1 0.4
              line 5.4,0.1 5.4,-1.6
              pulley 5.9,-1.6 0.5
              line 6.4,-1.6 6.4,1.5
              ground 5.5,1.5 7.3,1.5 above
              line 5.9,-1.6 5.9,-2.6
              block 5.9,-3.1 1.3 1 "@{n}m"
              height 190
        choice:
          show: '$@{coef(frac(it), "g")}$'
          right: {value: n / (n + 4)}
          wrong:
            - value: n / (n + 1)
              why: That is the result for a block tied straight to the string, with one strand and equal accelerations.
            - value: n / (n + 2)
              why: That counts both strands but gives the cart the block's acceleration. The cart moves twice as far.
            - value: 2 * n / (n + 4)
              why: That is the acceleration of the cart, which is twice that of the block.
        verify: 'v2 = 2 * answer * 10; near(n * 10, n * v2 / 2 + 4 * v2 / 2)'
        steps:
          - title: Relate the two accelerations
            text: |
              When the block drops a distance $y$, both strands above it lengthen by $y$, so the cart moves $2y$. If the block's acceleration is $a$, the cart's is $2a$.
          - title: Write the second law for each body
            text: |
              One strand pulls the cart, and two hold the block.
              $$\begin{aligned} T &= m(2a) \\ @{n}mg - 2T &= @{n}ma \end{aligned}$$
          - title: Eliminate the tension
            text: |
              Substituting gives $@{n}mg - 4ma = @{n}ma$, so
              $$a = \frac{@{n}g}{@{n} + 4} = @{frac(n, n + 4)}g$$
        takeaway: A movable pulley doubles the force and halves the motion, and both factors enter the equations.
      - id: least-pull-at-any-angle
        title: The easiest way to drag a crate
        skill: 3
        kind: chain
        prompt: |
          A crate of mass $m$ is dragged at constant velocity across a level floor by a rope. The coefficient of kinetic friction is $\mu$. The rope may be held at any angle above the horizontal. What is the least possible tension?
        choice:
          right: $\mu mg/\sqrt{1 + \mu^2}$
          wrong:
            - text: $\mu mg$
              why: That is the tension in a horizontal rope. Tilting it a little reduces the friction by more than it reduces the forward pull.
            - text: $\mu mg/(1 + \mu)$
              why: That lets the whole tension pull forward and lift at once. Each direction gets only a component.
            - text: $\sqrt{2}\,\mu mg/(1 + \mu)$
              why: That is the tension at 45°, which is the best angle only if $\mu = 1$.
        verify: 'T(q) = 0.6 / (cos(q) + 0.6 * sin(q)); near(T(argmin(T, 0, 1.5)), 0.6 / sqrt(1.36)) and answer == "$\mu mg/\sqrt{1 + \mu^2}$"'
        steps:
          - title: Balance the forces at a general angle
            text: |
              The rope lifts a little, so $F_N = mg - T\sin\theta$. Constant velocity needs $T\cos\theta = \mu F_N$, which gives
              $$T = \frac{\mu mg}{\cos\theta + \mu\sin\theta}$$
          - title: Make the denominator as large as possible
            text: |
              Its derivative is $-\sin\theta + \mu\cos\theta$. That falls through zero where $\tan\theta = \mu$.
          - title: Evaluate at that angle
            text: |
              There $\cos\theta = 1/\sqrt{1 + \mu^2}$, and $\sin\theta$ is $\mu$ times as much. The denominator becomes $\sqrt{1 + \mu^2}$.
              $$T = \frac{\mu mg}{\sqrt{1 + \mu^2}}$$
        takeaway: Write the force for a general angle, then use a derivative to choose the angle.
  - id: extended-masses
    title: Center of Mass and Gravitation
    cards:
      - title: Slice, weight and add
        text: |
          The center of mass is the average position, weighted by mass. For a rod with linear density $\lambda$, a slice has $dm = \lambda\,dx$.
          $$x_\text{cm} = \frac{\int x\,dm}{\int dm}$$
          If $\lambda = cx$ from 0 to $L$, the top is $cL^3/3$ and the bottom is $cL^2/2$, so the center is at $2L/3$. For a flat plate, a strip's mass is proportional to its height. A hole can be handled as a piece that, put back, would complete a simpler body.
      - title: The shell theorem
        text: |
          A uniform spherical shell attracts an **outside** particle as if all its mass were at its center. It exerts no net force on a particle **inside** it. So at a radius $r$ in any spherically symmetric body,
          $$g = \frac{GM_\text{inside}}{r^2}$$
          In a uniform solid sphere the enclosed mass grows as $r^3$, so the field grows in proportion to $r$. Beyond the surface it falls as $1/r^2$.
        figures:
          - alt: The field of a uniform sphere rises in a straight line from the center to the surface at R, then falls off as an inverse square.
            plot: |
              x 0..3.5 "r" bare
              y 0..1.2 "g" bare
              axes nogrid height=120
              line 0,0 1,1 blue
              fn 1/x^2 on=1..3.5 blue
              xtick 1 "R"
      - title: Other shapes need an integral
        text: |
          Only spherical symmetry lets you replace a body with a point at its center. For another shape, add the pulls of its slices on the particle $m$.
          $$dF = \frac{Gm\,dM}{r^2}$$
          Near slices count for more than far ones. Two 1 kg masses in line at 1 m and 3 m give a field of $G(1 + \tfrac19)$ in SI units, more than twice the $G/2$ of a 2 kg mass at their midpoint.
    problems:
      - id: rank-fields-of-a-planet
        title: Gravity below and above a surface
        skill: 4
        prompt: |
          A planet is a uniform solid sphere of radius $R$. Order these distances from its center by the strength of its gravitational field, weakest first.
        order:
          - text: $2R$
            why: Doubling the distance outside leaves a quarter of the surface field.
          - text: $R/3$
            why: Inside, the field is proportional to the radius, and a third is more than a quarter.
          - text: $3R/2$
            why: The inverse square gives four ninths of the surface field, which is more than a third.
          - text: $R/2$
            why: Half of the surface field is slightly more than four ninths.
        verify: 'G(r) = min(r, 1)^3 / r^2; G(2) < G(1/3) and G(1/3) < G(1.5) and G(1.5) < G(0.5)'
        steps:
          - title: Treat the inside points by enclosed mass
            text: |
              The enclosed mass goes as $r^3$ and is divided by $r^2$. So $R/3$ and $R/2$ have $\tfrac13$ and $\tfrac12$ of the surface field.
          - title: Treat the outside points by the inverse square
            text: |
              The whole mass acts from the center. So $3R/2$ has $\tfrac49$ of the surface field, and $2R$ has $\tfrac14$.
          - title: Compare the four fractions
            text: |
              The inside and outside points alternate.
              $$\tfrac14 < \tfrac13 < \tfrac49 < \tfrac12$$
        takeaway: A uniform sphere's field rises linearly to the surface and falls as an inverse square beyond it.
      - id: core-inside-a-shell
        title: A particle between a sphere and a shell
        skill: 4
        prompt: |
          A uniform sphere of mass $M$ and radius $R$ is at the center of a thin, uniform spherical shell of mass $2M$ and radius $3R$. A particle of mass $m$ is a distance $2R$ from the center. What is the net gravitational force on it?
        choice:
          right: $GMm/(4R^2)$, inward
          wrong:
            - text: $3GMm/(4R^2)$, inward
              why: That puts the shell's mass at the center, which is valid only for points outside the shell.
            - text: $7GMm/(4R^2)$, outward
              why: That puts the shell's whole mass at its nearest point. Its far side pulls the other way.
            - text: Zero, as it is inside the shell
              why: The shell's own pull is zero there, but a shell does not block the pull of the sphere.
        steps:
          - title: Find the shell's contribution
            text: |
              The particle is inside the shell. The small, near part and the large, far part pull equally in opposite directions, so the shell contributes nothing.
          - title: Find the sphere's contribution
            text: |
              The particle is outside the sphere, which therefore acts like a point mass $2R$ away.
              $$F = \frac{GMm}{(2R)^2} = \frac{GMm}{4R^2}$$
          - title: Add the two
            text: |
              Only the sphere's pull remains, and it points toward the center.
        takeaway: With spherical symmetry, only the mass closer to the center than you are pulls on you.
      - id: tapered-rod-center
        title: The balance point of a tapered rod
        skill: 1
        variants:
          - {n: 2}
          - {n: 3}
          - {n: 4}
        let:
          M: 1 + n / 2
          Q: 1 / 2 + n / 3
        prompt: |
          A thin rod lies along the $x$-axis from $x = 0$ to $x = L$. Its linear density is $\lambda = \lambda_0(1 + @{n}x/L)$. Where is its center of mass?
        choice:
          show: '$x = @{coef(frac(it), "L")}$'
          right: {value: Q / M}
          wrong:
            - value: 1 / 2
              why: That is the geometric center, but the rod is denser toward $x = L$.
            - value: 2 / 3
              why: That is the result for a density that starts at zero. The uniform part pulls the center back toward the middle.
            - value: Q / (1 + n)
              why: That finds the mass from the density at the heavy end, instead of by integrating.
        verify: 'near(integrate(f(s) = (answer - s) * (1 + n * s), 0, answer), integrate(h(s) = (s - answer) * (1 + n * s), answer, 1))'
        steps:
          - title: Add the slices to get the mass
            text: |
              Each slice has mass $\lambda\,dx$. Integrating from 0 to $L$,
              $$M = \lambda_0\left(L + \frac{@{n}L}{2}\right) = @{frac(M)}\lambda_0L$$
          - title: Weight each slice by its position
            text: |
              The integrand is now $\lambda_0(x + @{n}x^2/L)$, whose integral is
              $$\lambda_0\left(\frac{L^2}{2} + \frac{@{n}L^2}{3}\right) = @{frac(Q)}\lambda_0L^2$$
          - title: Divide by the mass
            text: |
              The density scale cancels, and the result lies on the heavy side of the middle.
              $$\frac{x_\text{cm}}{L} = @{frac(Q)} \div @{frac(M)} = @{frac(Q / M)}$$
        takeaway: A nonuniform rod needs two integrals, one for its mass and one for its position-weighted mass.
      - id: plate-with-a-hole
        title: A disk with an off-center hole
        skill: 1
        kind: chain
        variants:
          - {n: 2}
          - {n: 3}
          - {n: 4}
        let:
          d: 1 - 1 / n
        prompt: |
          A uniform disk of radius $R$ is centered at the origin O. A circular hole of radius $R/@{n}$ is cut from it. The hole is centered on the positive $x$-axis and just touches the rim. What is the $x$-coordinate of the center of mass of what remains?
        figures:
          - alt: A disk centered at O has a circular hole on its right side, touching the rim. The x-axis points right through the hole.
            plot: |
              x -1.5..1.7 hidden
              y -1.1..1.1 hidden
              axes equal nogrid
              shade sqrt(1 - x^2), sqrt(max(0, 1/@{n}^2 - (x - @{d})^2)) on=-1..1 blue
              shade -sqrt(max(0, 1/@{n}^2 - (x - @{d})^2)), -sqrt(1 - x^2) on=-1..1 blue
              circle 0,0 1
              circle @{d},0 1/@{n}
              arrow 0,0 1.45,0 "x" gray thin
              point 0,0 "O" above-left
        choice:
          show: '$@{coef(frac(it), "R")}$'
          right: {value: -d / (n^2 - 1)}
          wrong:
            - value: -d / n^2
              why: That divides by the mass of the complete disk instead of the mass that remains.
            - value: -d / (n - 1)
              why: That makes mass proportional to radius. The mass of a disk goes with its area.
            - value: d / (n^2 + 1)
              why: That adds a small disk at the hole's position instead of removing one.
        verify: 'c = 1 - 1 / n; H(s) = sqrt(abs(1 / n^2 - (s - c)^2)); near(answer, -integrate(f(s) = s * H(s), 1 - 2 / n, 1) / (pi / 2 - integrate(H, 1 - 2 / n, 1)), 0.001)'
        steps:
          - title: Compare the masses of the two pieces
            text: |
              Mass goes with area. If the removed piece has mass $m$, the full disk had $@{n^2}m$ and the remainder has $@{n^2 - 1}m$.
          - title: Imagine putting the piece back
            text: |
              Its center is at $R - R/@{n} = @{frac(d)}R$. Together the two pieces must balance at the origin.
              $$@{n^2 - 1}m\,x + m\left(@{frac(d)}R\right) = 0$$
          - title: Solve for the remainder's center
            text: |
              It lies on the side away from the hole.
              $$x = @{frac(-d / (n^2 - 1))}R$$
        takeaway: A body with a hole and the piece that would fill it must balance at the center of the complete body.
      - id: fin-under-a-curve
        title: The height of a fin's center of mass
        skill: 1
        kind: chain
        variants:
          - {n: 2}
          - {n: 3}
          - {n: 4}
        prompt: |
          A uniform flat fin fills the region under the curve $y = H(x/L)^@{n}$ and above the $x$-axis, from $x = 0$ to $x = L$. What is the **$y$-coordinate** of its center of mass?
        figures:
          - alt: A shaded fin with a flat base from 0 to L, a vertical edge of height H at L, and a curved upper edge that sags toward the base.
            plot: |
              x 0..1.2 "x" bare
              y 0..1.2 "y" bare
              axes nogrid height=140
              fn x^@{n} on=0..1 fill
              guide 1,1 "L" "H"
        choice:
          show: '$@{coef(frac(it), "H")}$'
          right: {value: (n + 1) / (2 * (2 * n + 1))}
          wrong:
            - value: (n + 1) / (2 * n + 1)
              why: That puts each vertical strip's mass at its top. A strip's own center is halfway up.
            - value: (n + 1) / (n + 2)
              why: That is the fraction of $L$ at which the $x$-coordinate lies. The fin has little mass that high.
            - value: 1 / (2 * (n + 1))
              why: That averages the strips' midpoints equally, but the taller strips have more mass.
        verify: 'W(s) = 1 - s^(1 / n); near(answer, integrate(f(s) = s * W(s), 0, 1) / integrate(W, 0, 1), 0.001)'
        steps:
          - title: Cut the fin into vertical strips
            text: |
              A strip has area $y\,dx$, and mass is proportional to area. The total area is
              $$A = \int_0^L y\,dx = \frac{HL}{@{n + 1}}$$
          - title: Weight each strip by the height of its own center
            text: |
              A strip of height $y$ is centered at $y/2$, and $y^2 = H^2(x/L)^@{2 * n}$.
              $$\int_0^L \frac{y}{2}\,y\,dx = \frac{H^2L}{@{2 * (2 * n + 1)}}$$
          - title: Divide by the total area
            text: |
              The length cancels.
              $$y_\text{cm} = \frac{H^2L}{@{2 * (2 * n + 1)}} \cdot \frac{@{n + 1}}{HL} = @{frac(n + 1, 2 * (2 * n + 1))}H$$
        takeaway: Treat each strip as a particle at the strip's own center, with a mass proportional to its area.
      - id: inside-a-thick-shell
        title: Gravity within a thick shell
        skill: 4
        kind: chain
        variants:
          - {b: 3, r: 2}
          - {b: 4, r: 2}
          - {b: 4, r: 3}
        let:
          f: (r^3 - 1) / (b^3 - 1)
        prompt: |
          A hollow sphere of uniform density has total mass $M$, inner radius $R$ and outer radius $@{b}R$. What is the strength of its gravitational field within the material, at a distance $@{r}R$ from the center?
        choice:
          show: '$@{frac(it)}\,GM/R^2$'
          right: {value: f / r^2}
          wrong:
            - value: 1 / r^2
              why: That uses the whole mass, but the layers beyond $@{r}R$ exert no net pull there.
            - value: r / b^3
              why: That is the field in a solid sphere of the same mass and size. It counts mass in the empty cavity.
            - value: (r - 1) / (b - 1) / r^2
              why: That shares the mass by thickness. Outer layers have more volume than inner layers of the same thickness.
        verify: near(answer * r^2, integrate(a(s) = s^2, 1, r) / integrate(c(s) = s^2, 1, b))
        steps:
          - title: Decide which material pulls
            text: |
              Layers outside the point contribute nothing. Only the material between $R$ and $@{r}R$ counts, and it acts from the center.
          - title: Find its share of the mass
            text: |
              The density is uniform, so compare volumes, leaving out the cavity each time.
              $$\frac{@{r}^3 - 1^3}{@{b}^3 - 1^3} = @{frac(f)}$$
          - title: Apply the inverse square law
            text: |
              That mass is effectively $@{r}R$ away.
              $$g = @{frac(f)} \cdot \frac{GM}{(@{r}R)^2} = @{frac(f / r^2)}\,\frac{GM}{R^2}$$
        takeaway: Find the enclosed mass from the enclosed volume of material, and treat it as a point at the center.
      - id: pull-of-a-rod
        title: The pull of a rod along its axis
        skill: 4
        kind: chain
        prompt: |
          A thin, uniform rod has mass $M$ and length $L$. A particle of mass $m$ lies on the line of the rod, a distance $d$ from its nearer end. What is the size of the gravitational force on the particle?
        figures:
          - alt: A particle m lies a distance d to the left of one end of a horizontal rod of length L and mass M.
            diagram: |
              point 0,0 "m" above
              beam 3,0 8,0
              text 5.5,0.6 "M"
              dim 0,0 3,0 "d" below
              dim 3,0 8,0 "L" below
              height 90
        choice:
          right: $\dfrac{GMm}{d(d + L)}$
          wrong:
            - text: $\dfrac{GMm}{(d + L/2)^2}$
              why: That puts all the mass at the rod's center. The near half gains more pull than the far half loses.
            - text: $\dfrac{GMm}{L(d + L)}$
              why: That evaluates the integral only at the far end of the rod and drops the other limit.
            - text: $\dfrac{GMm}{Ld}$
              why: That integrates from $d$ out to infinity, but the rod stops at $d + L$.
        verify: 'near(sumOf(f(k) = 0.001 / (2 + 5 * (k - 0.5) / 1000)^2, 1, 1000), 1 / (2 * 7), 0.0001) and answer == "$\dfrac{GMm}{d(d + L)}$"'
        steps:
          - title: Write the pull of one slice
            text: |
              A slice of length $dx$ at a distance $x$ from the particle has mass $(M/L)\,dx$.
              $$dF = \frac{GMm}{L}\,\frac{dx}{x^2}$$
          - title: Add the slices from end to end
            text: |
              All pull the same way, and $x$ runs from $d$ to $d + L$. An antiderivative of $1/x^2$ is $-1/x$.
              $$F = \frac{GMm}{L}\left(\frac{1}{d} - \frac{1}{d + L}\right)$$
          - title: Combine the fractions and test a limit
            text: |
              Their difference has the numerator $L$, which cancels.
              $$F = \frac{GMm}{d(d + L)}$$
              For a very short rod this becomes $GMm/d^2$, as it should.
        takeaway: A body that is not spherical does not attract as if its mass were at its center of mass.
  - id: drag-and-circles
    title: Resistive Forces and Circular Motion
    cards:
      - title: Drag makes a differential equation
        text: |
          A resistive force opposes the velocity and grows with speed. For a falling body with drag $bv$, taking down as positive,
          $$m\frac{dv}{dt} = mg - bv$$
          At the **terminal speed** the forces balance, so $v_T = mg/b$. From rest, the solution is
          $$v = v_T\left(1 - e^{-bt/m}\right)$$
          With a drag $cv^2$ the same balance gives $cv_T^2 = mg$. In both cases there is no drag at the instant when the body is at rest.
      - title: Separate the variables
        text: |
          Gather everything with $v$ on one side and integrate between matching limits. For a body that coasts against a drag $bv$ alone,
          $$\int_{v_0}^{v}\frac{dv}{v} = -\frac{b}{m}\int_0^t dt$$
          so $\ln(v/v_0) = -bt/m$, and the speed decays exponentially.

          If the question asks about distance instead of time, write the acceleration as $v\,dv/dx$ before you separate the variables.
      - title: Circles need a net inward force
        text: |
          Point one axis at the **center of the circle**. The real forces along it add to $mv^2/r$, or $m\omega^2r$. Any net force along the path changes the speed.

          On a banked turn the center lies horizontally inward, not down the slope. With no friction, $F_N\sin\theta = mv^2/r$ and $F_N\cos\theta = mg$, so $v^2 = gr\tan\theta$.

          In an orbit, gravity supplies the inward force. Its strength depends on the distance between the bodies, which need not be the radius of the orbit.
        figures:
          - alt: A car on a banked road feels its weight straight down and a normal force tilted toward the center of the turn, on the left.
            diagram: |
              polygon 0,0 7*cos(25deg),0 7<25
              angle 6,0 0,0 7<25 "θ"
              block 4.6<25 1.5 0.9 angle=25 resting name=G
              arrow G angle=115 length=2 "F_N" green
              arrow G angle=-90 length=1.8 "mg" orange right
              height 140
    problems:
      - id: acceleration-below-terminal
        title: A skydiver partway to terminal speed
        skill: 5
        variants:
          - {V: 50, v: 30}
          - {V: 60, v: 24}
          - {V: 55, v: 44}
        prompt: |
          A skydiver falls straight down against a drag force proportional to the **square** of her speed. Her terminal speed is @{V} m/s. What is the size of her acceleration when she is falling at @{v} m/s? Use $g = 10$ m/s².
        number:
          answer: round(10 * (1 - (v / V)^2), 6)
          unit: m/s²
          slips:
            - value: round(10 * (1 - v / V), 6)
              why: That makes the drag proportional to the speed instead of to its square.
            - value: round(10 * (v / V)^2, 6)
              why: That is the drag per kilogram. The acceleration comes from the weight minus the drag.
        verify: 'c = root(f(z) = 700 - z * V^2, 0, 5); near(70 * answer + c * v^2, 700)'
        steps:
          - title: Use the terminal speed to calibrate the drag
            text: |
              At @{V} m/s she does not accelerate, so the drag at that speed equals her weight $mg$.
          - title: Scale the drag to her present speed
            text: |
              As a share of her weight, the drag is now
              $$\left(\frac{@{v}}{@{V}}\right)^2 = @{(v / V)^2}$$
          - title: Apply the second law
            text: |
              The rest of her weight is unbalanced, and her mass cancels.
              $$a = 10(1 - @{(v / V)^2}) = @{10 * (1 - (v / V)^2)}\ \text{m/s}^2$$
        takeaway: Drag equals weight at terminal speed, so at any other speed it is a known fraction of the weight.
      - id: drag-constant-from-a-graph
        title: A drag constant from a velocity graph
        skill: 5
        kind: chain
        variants:
          - {m: 3, V: 8, T: 2}
          - {m: 6, V: 10, T: 3}
          - {m: 5, V: 6, T: 4}
        prompt: |
          A @{m} kg model boat starts from rest. It is driven by a constant forward force and resisted by a force of size $bv$. The graph shows its velocity, with dashed lines for the tangent at $t = 0$ and for the limiting velocity. What is $b$?
        figures:
          - alt: Velocity rises from zero and levels off toward @{V} m/s. The tangent at the origin reaches @{V} m/s at @{T} s.
            plot: |
              x 0..10 "t (s)" step=1
              y 0..12 "v (m/s)" step=2
              fn @{V}*(1 - exp(-x/@{T}))
              hline @{V}
              line 0,0 @{1.15 * T},@{1.15 * V} dashed orange
        choice:
          show: '@{sig(it, 2)} kg/s'
          right: {value: m / T}
          wrong:
            - value: 10 * m / V
              why: That balances the drag against the weight, as for a falling body. Here it balances the driving force.
            - value: m * V / T
              why: That is the driving force in newtons. It must still be divided by the limiting speed.
            - value: 1 / T
              why: That is $b/m$, the rate in the exponent, with the mass left out.
        verify: 'near(ode(f(t, y) = V / T - answer * y / m, 0, 0, 5), V * (1 - exp(-5 / T)), 0.001)'
        steps:
          - title: Use the instant when there is no drag
            text: |
              At rest, only the driving force acts along the motion. The tangent rises @{V} m/s in @{T} s, so
              $$F = ma = @{m} \times \frac{@{V}}{@{T}} = @{m * V / T}\ \text{N}$$
          - title: Use the limit where there is no acceleration
            text: |
              As the curve levels off at @{V} m/s, the drag grows to match the driving force, so $bv_T = F$.
          - title: Solve for the drag constant
            text: |
              A newton per meter per second is a kilogram per second.
              $$b = \frac{@{m * V / T}}{@{V}} \approx @{sig(m / T, 2)}\ \text{kg/s}$$
        takeaway: The starting slope gives the driving force, and the limiting speed then gives the drag constant.
      - id: tension-partway-round
        title: Tension partway around a vertical circle
        skill: 6
        variants:
          - {m: 0.5, r: 0.8, v: 4}
          - {m: 0.2, r: 0.5, v: 5}
          - {m: 0.4, r: 1.2, v: 6}
        prompt: |
          A @{m} kg ball on a light string moves in a vertical circle of radius @{r} m. When the string is 60° from the **upward** vertical, the ball's speed is @{v} m/s. What is the tension then? Use $g = 10$ m/s².
        figures:
          - alt: A ball is on the upper right part of a vertical circle. Its string makes 60 degrees with the upward vertical through the center.
            diagram: |
              circle 0,0 3 dashed gray
              line 0,0 0,3 dotted gray
              line 0,0 3<30
              angle 3<30 0,0 0,3 "60°"
              circle 3<30 0.25 fill blue
              arrow 3<30 angle=120 length=1.8 "v" orange
              point 0,0
              height 170
        choice:
          show: '@{fix(it, 1)} N'
          right: {value: m * v^2 / r - 5 * m}
          wrong:
            - value: m * v^2 / r + 5 * m
              why: That has gravity pulling away from the center, as it does in the lower half of the circle.
            - value: m * v^2 / r
              why: That is the whole inward force. Part of it is supplied by gravity.
            - value: m * v^2 / r - 10 * m * sind(60)
              why: That uses $mg\sin 60^\circ$, which is the component of the weight along the path.
        verify: 'u = [-cosd(30), -sind(30)]; near((answer * u + [0, -10 * m]) * u / m, v^2 / r)'
        steps:
          - title: Find the inward force that the motion needs
            text: |
              This depends only on the present speed, even though the speed is changing.
              $$\frac{mv^2}{r} = \frac{@{m} \times @{v}^2}{@{r}} = @{m * v^2 / r}\ \text{N}$$
          - title: Resolve the weight along the string
            text: |
              The ball is above the center, so this component points inward.
              $$@{10 * m}\cos(60^\circ) = @{5 * m}\ \text{N}$$
          - title: Let the string supply the rest
            text: |
              Tension and that component act together.
              $$T = @{m * v^2 / r} - @{5 * m} = @{m * v^2 / r - 5 * m}\ \text{N}$$
        takeaway: In a vertical circle, gravity helps the string above the center and opposes it below.
      - id: rise-time-with-drag
        title: Time to the top against drag
        skill: 5
        kind: chain
        prompt: |
          A ball of mass $m$ is launched straight up at speed $v_0$. The air exerts a force $-b\vec v$ on it, where $b$ is a positive constant. How long does it take to reach its highest point?
        choice:
          right: $\dfrac{m}{b}\ln\left(1 + \dfrac{bv_0}{mg}\right)$
          wrong:
            - text: $-\dfrac{m}{b}\ln\left(1 - \dfrac{bv_0}{mg}\right)$
              why: That has the drag opposing gravity, as it does in a fall. On the way up, both forces point down.
            - text: $\dfrac{mv_0}{mg + bv_0}$
              why: That keeps the launch deceleration all the way up, but the drag fades as the ball slows.
            - text: $\dfrac{m}{b}\ln\left(\dfrac{bv_0}{mg}\right)$
              why: That is the time for drag alone to slow the ball to $mg/b$. Gravity acts too, and the ball must reach zero speed.
        verify: 'abs(ode(f(t, y) = -10 - 0.3 * y / 2, 0, 25, 2 / 0.3 * log(1 + 0.3 * 25 / 20))) < 0.001 and answer == "$\dfrac{m}{b}\ln\left(1 + \dfrac{bv_0}{mg}\right)$"'
        steps:
          - title: Write the second law for the climb
            text: |
              With up as positive, both the weight and the drag are negative.
              $$m\frac{dv}{dt} = -(mg + bv)$$
          - title: Separate the variables
            text: |
              The velocity runs from $v_0$ to 0. Reversing those limits absorbs the minus sign.
              $$t = \int_0^{v_0}\frac{m\,dv}{mg + bv}$$
          - title: Integrate and test a limit
            text: |
              An antiderivative is $(m/b)\ln(mg + bv)$, so
              $$t = \frac{m}{b}\ln\left(1 + \frac{bv_0}{mg}\right)$$
              For weak drag, $\ln(1 + z) \approx z$ turns this into the familiar $v_0/g$.
        takeaway: Drag points against the velocity, so it adds to gravity on the way up and opposes it on the way down.
      - id: banked-turn-with-friction
        title: Top speed on a rough banked turn
        skill: 6
        kind: chain
        variants:
          - {r: 45, u: 0.5}
          - {r: 70, u: 0.4}
          - {r: 85, u: 0.2}
        let:
          top: 0.6 + 0.8 * u
          bot: 0.8 - 0.6 * u
        prompt: |
          A car follows a horizontal circle of radius @{r} m on a track banked at 37°. The coefficient of static friction is @{u}. What is the greatest constant speed at which it does not skid? Use $g = 10$ m/s², $\sin 37^\circ \approx 0.6$ and $\cos 37^\circ \approx 0.8$.
        choice:
          show: '@{fix(it, 1)} m/s'
          right: {value: sqrt(10 * r * top / bot)}
          wrong:
            - value: sqrt(7.5 * r)
              why: That is the speed at which no friction is needed. Friction down the bank allows more.
            - value: sqrt(10 * r * top / 0.8)
              why: That leaves friction out of the vertical balance. Its downward part increases the normal force.
            - value: sqrt(10 * r * (0.6 - 0.8 * u) / (0.8 + 0.6 * u))
              why: That points friction up the bank, which gives the lowest speed without skidding.
        verify: 'a = answer^2 / r; near((0.8 * a - 6) / (8 + 0.6 * a), u)'
        steps:
          - title: Decide which way friction acts
            text: |
              At top speed the car is about to slide up the bank. So friction has its greatest size, $\mu F_N$, and points down the bank, which is partly inward and partly downward.
          - title: Write horizontal and vertical equations
            text: |
              The acceleration is horizontal, toward the center.
              $$\begin{aligned} F_N(\sin\theta + \mu\cos\theta) &= mv^2/r \\ F_N(\cos\theta - \mu\sin\theta) &= mg \end{aligned}$$
              The brackets are @{top} and @{bot}.
          - title: Divide to remove the normal force
            text: |
              The mass cancels too, leaving $v^2/(gr) = @{top}/@{bot}$.
              $$v = \sqrt{@{10 * r} \times \frac{@{top}}{@{bot}}} \approx @{fix(sqrt(10 * r * top / bot), 1)}\ \text{m/s}$$
        takeaway: On a banked turn, friction has both a horizontal and a vertical component, and each enters its own equation.
      - id: coasting-against-square-drag
        title: A coasting boat's loss of speed
        skill: 5
        kind: chain
        variants:
          - {n: 2}
          - {n: 3}
          - {n: 4}
        prompt: |
          A boat of mass $m$ is moving at speed $v_0$ when its engine stops. The only horizontal force on it is then a drag of size $cv^2$, where $c$ is a constant. How far does it travel while slowing to $v_0/@{n}$?
        choice:
          show: '$@{frac(it)}\,m/c$'
          right: {value: log(n), text: '$(m/c)\ln @{n}$'}
          wrong:
            - value: (1 - 1 / n^2) / 2
              why: That holds the drag at its starting value, but it weakens as the boat slows.
            - value: n - 1
              text: '$@{coef(n - 1, "m")}/c$'
              why: That finds the time correctly and multiplies it by $v_0$, as if the boat kept its speed.
            - value: 2 * log(n)
              text: '$(m/c)\ln @{n^2}$'
              why: That writes the acceleration as $d(v^2)/dx$. It is half of that.
        verify: 's = ode(f(t, y) = [y[2], -y[2]^2], 0, [0, 1], n - 1); near(s[2], 1 / n, 0.001) and near(answer, s[1], 0.001)'
        steps:
          - title: Write the acceleration in terms of distance
            text: |
              No time is given or wanted, so use $a = v\,dv/dx$.
              $$mv\frac{dv}{dx} = -cv^2$$
          - title: Separate and integrate
            text: |
              Dividing by $v^2$ gives $dv/v = -(c/m)\,dx$, so
              $$\ln\frac{v}{v_0} = -\frac{c}{m}x$$
          - title: Put in the final speed
            text: |
              The logarithm of $1/@{n}$ is $-\ln @{n}$.
              $$x = \frac{m}{c}\ln @{n}$$
              The starting speed drops out, since a faster boat meets much more drag.
        takeaway: Under drag proportional to speed squared, equal distances reduce the speed by equal factors.
      - id: binary-star-period
        title: The period of a double star
        skill: 6
        kind: chain
        variants:
          - {n: 2}
          - {n: 3}
          - {n: 5}
        prompt: |
          Two stars, of masses $M$ and $@{n}M$, stay a distance $d$ apart as they move in circles about their common center of mass. What is the period of the motion?
        choice:
          show: '$2\pi\sqrt{@{coef(frac(it))}\frac{d^3}{GM}}$'
          right: {value: 1 / (n + 1)}
          wrong:
            - value: 1 / n
              why: That holds the heavier star still, so that the lighter one circles at the full radius $d$.
            - value: 1 / (2 * n)
              why: That has the lighter star circle the midpoint. The center of mass is closer to the heavier star.
            - value: n^2 / (n + 1)^3
              why: That uses the lighter star's orbital radius in the law of gravitation, which needs the distance between the stars.
        verify: 'w2 = 1 / answer; near(n / w2 + 1 / w2, 1)'
        steps:
          - title: Find the radius of one star's circle
            text: |
              Measured from the lighter star, the center of mass is at
              $$r = \frac{@{n}Md}{M + @{n}M} = @{frac(n, n + 1)}d$$
          - title: Let gravity supply its inward force
            text: |
              The force depends on the separation $d$, but the acceleration depends on $r$.
              $$\frac{G(M)(@{n}M)}{d^2} = M\omega^2 \cdot @{frac(n, n + 1)}d$$
          - title: Solve for the period
            text: |
              This gives $\omega^2 = @{n + 1}GM/d^3$, and $T = 2\pi/\omega$.
              $$T = 2\pi\sqrt{@{frac(1, n + 1)}\frac{d^3}{GM}}$$
        takeaway: For two orbiting bodies, the separation sets the force and the distance to the center of mass sets the circle.
