skills:
  - Find work from the dot product of force and displacement
  - Integrate a varying force to find work and kinetic energy
  - Move between a conservative force and its potential energy
  - Read equilibria and turning points from a potential energy curve
  - Balance the energy of systems with springs, gravity and friction
  - Relate instantaneous power to force, velocity and energy
lessons:
  - id: work-as-an-integral
    title: Work as an Integral
    cards:
      - title: Only the part along the motion counts
        text: |
          The work done by a constant force is its dot product with the displacement.
          $$W = F_x\,\Delta x + F_y\,\Delta y$$
          Work is a scalar, so the two terms add with their signs. A force of $(2\hat{i} - 5\hat{j})$ N over a displacement of $(4\hat{i} + \hat{j})$ m does $8 - 5 = 3$ J, whatever route joins the ends.

          A force that stays perpendicular to the motion, such as the push of a fixed frictionless track, does no work.
      - title: A varying force needs an integral
        text: |
          Add the work over many small steps. On a curved path, first use the path to write the force in terms of one variable.
          $$W = \int F_x\,dx + \int F_y\,dy$$
          The work done by **all** the forces equals the change in kinetic energy. A net force $F = 3x^2$ in SI units does $2^3 = 8$ J between 0 and 2 m, the shaded area. It would bring a 1 kg cart from rest to 4 m/s.
        figures:
          - alt: Force rises along a parabola to 12 N at 2 m. The area under it is shaded.
            plot: |
              x 0..2.5 "x (m)" step=0.5
              y 0..12 "F (N)" step=4
              axes height=120
              fn 3*x^2 on=0..2 fill
    problems:
      - id: work-between-two-points
        title: Work by a constant force in a plane
        skill: 1
        variants:
          - {p: 6, q: 2, a: 1, b: 2, c: 5, d: 5}
          - {p: 3, q: 5, a: 2, b: 1, c: 6, d: 7}
          - {p: 8, q: 3, a: 3, b: 2, c: 8, d: 6}
        let:
          W: p * (c - a) - q * (d - b)
        prompt: |
          One of the forces on a particle is a constant $(@{p}\hat{i} - @{q}\hat{j})$ N. The particle moves from the point $(@{a}, @{b})$ to the point $(@{c}, @{d})$, with coordinates in meters. How much work does this force do?
        choice:
          show: '$@{round(it)}$ J'
          right: {value: W}
          wrong:
            - value: hypot(p * (c - a), q * (d - b))
              why: That combines the two products like the components of a vector, but work is a scalar.
            - value: p * c - q * d
              why: That uses the final position in place of the displacement. The particle did not start at the origin.
            - value: p * (c - a) + q * (d - b)
              why: That counts both terms as positive, but the force's $y$-component opposes the motion along $y$.
        verify: near(answer, hypot(p, q) * hypot(c - a, d - b) * cosd(atan2d(d - b, c - a) - atan2d(-q, p)))
        steps:
          - title: Find the displacement
            text: |
              Subtract the starting coordinates from the final ones.
              $$\Delta\vec r = (@{c - a}\hat{i} + @{d - b}\hat{j})\ \text{m}$$
          - title: Pair each force component with its own displacement
            text: |
              Along $x$ the work is $@{p} \times @{c - a} = @{p * (c - a)}$ J. Along $y$ it is $-@{q} \times @{d - b} = @{-q * (d - b)}$ J.
          - title: Add the two as ordinary numbers
            text: |
              Work has no direction, so there is no square root to take.
              $$W = @{p * (c - a)} - @{q * (d - b)} = @{W}\ \text{J}$$
        takeaway: A dot product multiplies matching components and adds the results with their signs.
      - id: bead-on-a-quarter-circle
        title: A steady sideways pull on a curved wire
        skill: 1
        kind: chain
        prompt: |
          A bead of mass $m$ starts from rest at the bottom of a fixed, frictionless wire shaped as a vertical quarter circle of radius $R$. A constant **horizontal** force of size $3mg$ pulls it as shown. What is its speed at the top of the wire?
        figures:
          - alt: A quarter circle starts level at the bottom and curves up to the right until it is vertical. A horizontal force of 3mg pulls a bead on it to the right.
            diagram: |
              arc 0,4 4 270..360 thick
              line 0,0 0,4 "R" dashed gray left
              line 0,4 4,4 dashed gray
              circle 2,0.536 0.18 fill blue
              arrow 2,0.536 4.6,0.536 "3mg" orange
              height 150
        choice:
          right: $2\sqrt{gR}$
          wrong:
            - text: $\sqrt{6gR}$
              why: That counts the applied force alone. Gravity does negative work as the bead rises by $R$.
            - text: $\sqrt{(3\pi - 2)gR}$
              why: That multiplies the force by the length of the arc, but the force does not point along the wire.
            - text: $\sqrt{8gR}$
              why: That counts the work done by gravity as positive, although the bead moves upward.
        verify: 'near(sqrt(2 * integrate(f(q) = 3 * cos(q) - sin(q), 0, pi / 2)), 2) and answer == "$2\sqrt{gR}$"'
        steps:
          - title: Find the displacement along the applied force
            text: |
              The bead ends $R$ to the right of its start and $R$ above it. A horizontal force works only through the horizontal part, so it does $3mgR$.
          - title: Account for the other forces
            text: |
              Gravity does $-mgR$. The wire pushes at right angles to the motion and does no work.
          - title: Equate net work and kinetic energy
            text: |
              The bead started from rest.
              $$\tfrac12 mv^2 = 3mgR - mgR$$
              So $v^2 = 4gR$ and $v = 2\sqrt{gR}$.
        takeaway: A constant force's work depends only on the displacement along that force, however the path curves.
      - id: greatest-speed-under-a-fading-force
        title: Top speed under a force that fades
        skill: 2
        kind: chain
        variants:
          - {A: 12, B: 3, m: 2, u: 3}
          - {A: 18, B: 2, m: 3, u: 5}
          - {A: 24, B: 6, m: 1, u: 6}
        let:
          d: sqrt(A / B)
          W: 2 * A * d / 3
          K: m * u^2 / 2
        prompt: |
          A @{m} kg cart passes $x = 0$ moving at $+@{u}$ m/s. The net force on it is $F = @{A} - @{B}x^2$, with $F$ in newtons and $x$ in meters. What is its greatest speed as it moves on in the positive direction?
        choice:
          show: '@{fix(it, 1)} m/s'
          right: {value: sqrt(u^2 + 2 * W / m)}
          wrong:
            - value: sqrt(2 * W / m)
              why: That sets the work equal to the final kinetic energy, but the cart already had @{K} J.
            - value: u + sqrt(2 * W / m)
              why: That adds speeds. Work adds to the kinetic energy, which goes with the square of the speed.
            - value: sqrt(u^2 + 2 * A * d / m)
              why: That keeps the force at @{A} N over the whole @{d} m.
        verify: 'S(z) = u^2 + 2 / m * integrate(f(s) = A - B * s^2, 0, z); near(answer^2, max(map(1:50, h(k) = S(k / 10))))'
        steps:
          - title: Find where the cart stops gaining speed
            text: |
              It speeds up while the force is forward. The force reaches zero at
              $$x = \sqrt{@{A}/@{B}} = @{d}\ \text{m}$$
          - title: Integrate the force up to that point
            text: |
              Integrating $x^2$ gives $x^3/3$.
              $$W = @{A}(@{d}) - \frac{@{B}(@{d})^3}{3} = @{W}\ \text{J}$$
          - title: Add the work to the starting kinetic energy
            text: |
              The cart began with @{K} J, so it now has @{K + W} J.
              $$v = \sqrt{\frac{2 \times @{K + W}}{@{m}}} = @{sqrt(u^2 + 2 * W / m)}\ \text{m/s}$$
        takeaway: Speed peaks where the net force passes through zero, and the work up to there gives its value.
      - id: stiffening-bumper
        title: A bumper that stiffens
        skill: 2
        kind: chain
        variants:
          - {n: 2}
          - {n: 3}
          - {n: 5}
        prompt: |
          A bumper that is compressed by $x$ pushes back with a force of size $\beta x^3$, where $\beta$ is a constant. A cart that hits it at speed $v$ on a level, frictionless track compresses it by at most $D$. What is the greatest compression when the same cart hits it at speed $@{n}v$?
        choice:
          show: '$@{n}^{@{it == 0.5 ? "1/2" : it == 0.25 ? "1/4" : "2/3"}}D$'
          right: {value: 1 / 2}
          wrong:
            - value: '1'
              text: $@{n}D$
              why: That is the result for an ideal spring. This bumper stiffens, so it gives way less.
            - value: 2 / 3
              why: That sets the kinetic energy proportional to the force, $x^3$, instead of to the work.
            - value: 1 / 4
              why: That multiplies the kinetic energy by @{n}. It grows with the square of the speed.
        verify: near(integrate(f(s) = s^3, 0, n^answer) / integrate(h(s) = s^3, 0, 1), n^2)
        steps:
          - title: Find the work needed to compress the bumper
            text: |
              The force varies, so integrate it.
              $$\int_0^D \beta x^3\,dx = \tfrac14\beta D^4$$
          - title: Match it to the cart's kinetic energy
            text: |
              The cart stops when $\tfrac14\beta D^4 = \tfrac12 mv^2$. So $D^4$ is proportional to $v^2$, and $D$ to $v^{1/2}$.
          - title: Scale the speed
            text: |
              The energy is @{n^2} times as large, and the fourth root of @{n^2} is $@{n}^{1/2}$. The new compression is $@{n}^{1/2}D$.
        takeaway: Integrate a force law before scaling, since the stored energy has one more power of distance than the force.
      - id: hauling-a-chain
        title: Hauling up part of a chain
        skill: 2
        kind: chain
        variants:
          - {f: 1/2}
          - {f: 1/3}
          - {f: 3/4}
        prompt: |
          A uniform chain of mass $M$ and length $L$ hangs straight down from the edge of a frictionless, level platform, with its top end held at the edge. A worker slowly pulls $@{frac(f)}$ of its length onto the platform. How much work does she do?
        choice:
          show: '$@{coef(frac(it), "MgL")}$'
          right: {value: f - f^2 / 2}
          wrong:
            - value: f
              why: That supports the whole weight throughout, but links on the platform no longer hang from her hands.
            - value: f^2 / 2
              why: That lifts only the links that reach the platform. The part that still hangs has risen too.
            - value: f * (1 - f)
              why: That uses the final, smallest force for the whole pull.
        verify: near(answer, integrate(a(s) = s, 0, 1) - integrate(b(s) = s, 0, 1 - f))
        steps:
          - title: Write the force partway through the pull
            text: |
              After she has drawn in a length $x$, she supports only the length $L - x$ that still hangs.
              $$F = Mg\left(1 - \frac{x}{L}\right)$$
          - title: Integrate over the distance pulled
            text: |
              The chain gains no kinetic energy, so this force is all that she needs.
              $$W = Mg\left(x - \frac{x^2}{2L}\right)$$
          - title: Put in the final length
            text: |
              With $x = @{frac(f)}L$,
              $$\frac{W}{MgL} = @{frac(f)} - @{frac(f^2 / 2)} = @{frac(f - f^2 / 2)}$$
        takeaway: When the load changes during a lift, write the force at a general position and integrate it.
      - id: work-around-a-loop
        title: Work around a closed path
        skill: 2
        kind: chain
        variants:
          - {n: 2}
          - {n: 4}
          - {n: 5}
        prompt: |
          A force $\vec F = cy\,\hat{i}$ acts on a particle, where $c$ is a positive constant. The particle is carried from the origin to the point $(L, L)$ along the curve $y = L(x/L)^@{n}$, and then back to the origin along a straight line. What is the total work done by this force?
        figures:
          - alt: A closed path goes from the origin to the point (L, L) along a sagging curve, and returns along the straight diagonal above it.
            plot: |
              x 0..1.2 "x" bare
              y 0..1.2 "y" bare
              axes nogrid height=160
              fn x^@{n} on=0..1 midarrow blue
              line 1,1 0,0 midarrow orange
              guide 1,1 "L" "L"
        choice:
          show: '$@{coef(frac(it), "cL^2")}$'
          right: {value: 1 / (n + 1) - 1 / 2}
          wrong:
            - value: '0'
              text: Zero
              why: Only a conservative force is sure to do no work around a loop. This one is stronger along the return path.
            - value: 1 / (n + 1) + 1 / 2
              why: That counts the return as positive work, but the particle then moves against the force.
            - value: 1 / (n + 1)
              why: That is the work on the outward curve alone.
        verify: near(answer, -integrate(f(s) = s^(1 / n) - s, 0, 1), 0.001)
        steps:
          - title: Reduce the dot product to one integral
            text: |
              The force has only an $x$-component, so $dW = cy\,dx$. Each path supplies its own $y$ for each $x$.
          - title: Integrate along the curve
            text: |
              Here $x$ runs from 0 to $L$.
              $$\int_0^L cL\left(\frac{x}{L}\right)^@{n}dx = @{frac(1, n + 1)}cL^2$$
          - title: Integrate back along the line
            text: |
              Now $y = x$, and $x$ runs from $L$ to 0.
              $$\int_L^0 cx\,dx = -\tfrac12 cL^2$$
          - title: Add the two legs
            text: |
              The total is $@{frac(1 / (n + 1) - 1 / 2)}cL^2$. It is not zero, so this force has no potential energy function.
        takeaway: Use the equation of the path inside the work integral, because some forces do different work on different routes.
  - id: potential-energy-curves
    title: Potential Energy Curves
    cards:
      - title: Force is the downhill slope
        text: |
          A conservative force points toward lower potential energy, and it is strongest where the curve is steepest.
          $$F = -\frac{dU}{dx} \qquad \Delta U = -\int F\,dx$$
          If $U = 5x^2$ in SI units, then $F = -10x$. Going the other way fixes only changes in $U$, so you need its value at one place. On a graph of force, the potential energy falls by the area under the curve.
      - title: Valleys, hills and turning points
        text: |
          Where the slope is zero, the particle is in equilibrium. A minimum is **stable**, since the force on either side points back. A maximum is **unstable**.

          Draw the total energy $E$ as a level line. The gap down to the curve is the kinetic energy, $K = E - U$. The particle turns around where the line meets the curve. To leave a valley, it needs enough energy to clear the highest point on its way out.
        figures:
          - alt: A potential energy valley is cut by a level line E at two turning points. The gap between the line and the valley floor is K.
            plot: |
              x 0..6 "x" bare
              y 0..8 "U" bare
              axes nogrid height=130
              fn 1 + (x - 3)^2
              hline 5 "E"
              point 1,5
              point 5,5
              arrow 3,1 3,5 both orange
              text 3.3,3 "K"
    problems:
      - id: four-places-on-a-curve
        title: Four places on an energy curve
        skill: 4
        prompt: |
          The graph shows the potential energy of a system as one particle moves along the $x$-axis. Match each marked point to the particle's situation there.
        figures:
          - alt: A potential energy curve rises through P to a peak at Q, then falls through R, where it crosses zero, to a valley at S.
            plot: |
              x 0..8 "x" bare
              y -4..4 "U" bare
              axes nogrid height=150
              fn 3*sin(pi*x/4)
              point 0.7,1.567 "P" below-right
              point 2,3 "Q" above
              point 4,0 "R" above-right
              point 6,-3 "S" above
        match:
          - left: Point P
            right: Force toward $-x$
            why: The curve rises to the right, so downhill is to the left.
          - left: Point Q
            right: Unstable equilibrium
            why: The slope is zero, and the force on either side points away.
          - left: Point R
            right: Force toward $+x$
            why: The energy is zero here, but the slope is negative, so the force is positive.
          - left: Point S
            right: Stable equilibrium
            why: The slope is zero, and the force on either side points back.
        steps:
          - title: Look at slopes instead of heights
            text: |
              The force is $-dU/dx$. It vanishes at the level points Q and S, and not at R, where only $U$ is zero.
          - title: Find the direction on the slopes
            text: |
              The force points downhill. That is toward $-x$ at P and toward $+x$ at R.
          - title: Nudge the particle at each level point
            text: |
              From the peak Q it is pushed farther away. From the valley S it is pushed back, so only S is stable.
        takeaway: The slope of a potential energy curve gives the force, and its height does not.
      - id: energy-from-a-force-law
        title: Potential energy from a force law
        skill: 3
        variants:
          - {a: 4, b: 6, U0: 5, d: 2}
          - {a: 2, b: 3, U0: 10, d: 3}
          - {a: 10, b: 3, U0: 7, d: 2}
        let:
          W: a * d^2 / 2 - b * d^3 / 3
        prompt: |
          A conservative force on a particle is $F = @{a}x - @{b}x^2$, with $F$ in newtons and $x$ in meters. The system's potential energy is @{U0} J when the particle is at $x = 0$. What is it when the particle is at $x = @{d}$ m?
        number:
          answer: U0 - W
          unit: J
          slips:
            - value: U0 + W
              why: That adds the work. Potential energy changes by the negative of the work that the force does.
            - value: -W
              why: That is only the change in potential energy. It started at @{U0} J.
        verify: near(answer, ode(f(s, y) = b * s^2 - a * s, 0, U0, d), 0.0001)
        steps:
          - title: Integrate the force
            text: |
              From the origin to $x$, it does the work
              $$W = @{poly([-b / 3, a / 2, 0, 0])}$$
          - title: Evaluate at the final position
            text: |
              At $x = @{d}$ m,
              $$W = @{-b * d^3 / 3} + @{a * d^2 / 2} = @{W}\ \text{J}$$
          - title: Subtract the work from the starting energy
            text: |
              A conservative force does its work at the expense of potential energy.
              $$U = @{U0} - @{par(W)} = @{U0 - W}\ \text{J}$$
        takeaway: Potential energy is its reference value minus the integral of the force.
      - id: lowest-energy-from-force-graph
        title: Reading energy from a force graph
        skill: 3
        prompt: |
          The graph shows the conservative **force** on a particle that moves along the $x$-axis. In the range shown, where is the system's potential energy least?
        figures:
          - alt: Force rises from −2 N at 0 m through zero at 1 m to 4 N at 3 m. It then falls through zero at 5 m to −4 N at 7 m, and stays there until 8 m.
            plot: |
              x 0..8 "x (m)" step=1
              y -6..6 "F (N)" step=2
              line 0,-2 3,4 7,-4 8,-4
        choice:
          right: $x = 5$ m
          wrong:
            - text: $x = 1$ m
              why: The force is zero there, but it points away on both sides, so that is a maximum of potential energy.
            - text: $x = 3$ m
              why: The force is greatest there, so the potential energy is falling fastest and has farther to fall.
            - text: $x = 7$ m
              why: That reads the graph as potential energy. A negative force means that the energy rises with $x$.
        verify: 'U(z) = -integrate(f(s) = max(-4, min(2 * s - 2, 10 - 2 * s)), 0, z); U(5) < min(0, U(1), U(3), U(4.5), U(5.5), U(7)) and answer == "$x = 5$ m"'
        steps:
          - title: Relate the sign of the force to the energy
            text: |
              Since $dU/dx = -F$, the energy falls with $x$ wherever the force is positive, and rises wherever it is negative.
          - title: Follow the energy from left to right
            text: |
              The areas show that $U$ rises by 1 J up to 1 m. It then falls by $\tfrac12(4)(4) = 8$ J up to 5 m, and rises from there on.
          - title: Pick the lowest point
            text: |
              At 5 m the energy is 7 J below its value at the origin, lower than anywhere else.
        takeaway: Potential energy has a minimum where the force crosses from positive to negative.
      - id: turning-point-on-a-graph
        title: Where a particle turns back
        skill: 4
        kind: chain
        variants:
          - {m: 0.5, v: 4}
          - {m: 4, v: 2}
          - {m: 1.5, v: 4}
        let:
          K: m * v^2 / 2
          E: K + 4
        prompt: |
          The graph shows the potential energy of a system in which only a @{m} kg particle moves. The particle passes $x = 1$ m at @{v} m/s in the positive direction, and mechanical energy is constant. Where does it turn around, and what is the size of the force on it there?
        figures:
          - alt: Potential energy is 4 J from 0 to 2 m, falls straight to −4 J at 4 m, rises straight to 4 J at 5 m, and then rises straight to 20 J at 9 m.
            plot: |
              x 0..9 "x (m)" step=1
              y -8..20 "U (J)" step=4
              axes height=190
              line 0,4 2,4 4,-4 5,4 9,20
        choice:
          show: 'At @{it[1]} m, with @{round(it[2], 1)} N'
          right: {value: '[5 + K / 4, 4]'}
          wrong:
            - value: '[5 + K / 4, 0]'
              why: The speed is zero at a turning point, but the curve is not level there, so a force acts.
            - value: '[4 + K / 4, 4]'
              why: That takes the total energy to be the kinetic energy alone, leaving out the 4 J of potential energy at the start.
            - value: '[4 + K / 4, 0]'
              why: That leaves out the starting 4 J of potential energy, and also treats an instant of rest as an equilibrium.
        verify: 'U(s) = 4 * s - 16; near(U(answer[1]) - 4, m * v^2 / 2) and near(answer[2], slope(U, answer[1]))'
        steps:
          - title: Find the total energy
            text: |
              At 1 m the graph gives 4 J of potential energy.
              $$E = \tfrac12(@{m})(@{v})^2 + 4 = @{E}\ \text{J}$$
          - title: Find where the curve reaches that energy
            text: |
              The particle crosses the valley and climbs until no kinetic energy is left. The graph reaches @{E} J at $x = @{5 + K / 4}$ m.
          - title: Take the slope there
            text: |
              That straight piece runs from 4 J at 5 m to 20 J at 9 m.
              $$|F| = \frac{20 - 4}{9 - 5} = 4\ \text{N}$$
              This force sends the particle back.
        takeaway: The height of an energy curve locates a turning point, and its slope there gives the force that reverses the motion.
      - id: energy-to-separate
        title: The energy that binds two atoms
        skill: 3
        kind: chain
        prompt: |
          The potential energy of two atoms a distance $r$ apart is modeled by
          $$U = \frac{A}{r^2} - \frac{B}{r}$$
          where $A$ and $B$ are positive constants. The atoms are at rest at their equilibrium separation. What is the least energy needed to move them very far apart?
        choice:
          right: $B^2/(4A)$
          wrong:
            - text: $B^2/(2A)$
              why: That counts only the attractive term. The repulsive term raises the floor of the well.
            - text: $3B^2/(4A)$
              why: That adds the sizes of the two terms, which have opposite signs.
            - text: $2B^2/(9A)$
              why: That starts from where the second derivative is zero. Equilibrium is where the first derivative is zero.
        verify: 'U(r) = 3 / r^2 - 5 / r; near(-U(argmin(U, 0.3, 10)), 25 / 12) and answer == "$B^2/(4A)$"'
        steps:
          - title: Find where the force vanishes
            text: |
              Differentiate the energy and change the sign.
              $$F = \frac{2A}{r^3} - \frac{B}{r^2}$$
              This is zero at $r = 2A/B$.
          - title: Find the energy at that separation
            text: |
              Substitute it into both terms.
              $$U = \frac{B^2}{4A} - \frac{B^2}{2A} = -\frac{B^2}{4A}$$
          - title: Compare with the energy far away
            text: |
              Beyond the minimum, $U$ rises steadily toward zero with no hill to cross. The energy needed is the depth of the well, $B^2/(4A)$.
        takeaway: A binding energy is the depth of the well, measured at the point where the force is zero.
      - id: escape-over-a-hill
        title: The speed needed to leave a well
        skill: 4
        kind: chain
        variants:
          - {a: 12, b: 1, m: 2}
          - {a: 6, b: 2, m: 1}
          - {a: 27, b: 1, m: 6}
        let:
          d: sqrt(a / (3 * b))
          H: 2 * a * d / 3
        prompt: |
          A @{m} kg particle moves along the $x$-axis under a single force, whose potential energy is $U = @{a}x - @{coef(b, "x^3")}$, with $U$ in joules and $x$ in meters. It is launched in the positive direction from its point of stable equilibrium. What launch speed must it exceed if it is never to return?
        choice:
          show: '@{fix(it, 1)} m/s'
          right: {value: sqrt(4 * H / m)}
          wrong:
            - value: sqrt(2 * H / m)
              why: That measures the hill from $U = 0$, but the particle starts in a valley at $-@{H}$ J.
            - value: sqrt(4 * a * d / m)
              why: That uses only the linear term for the climb. The cubic term lowers the hill and raises the valley.
            - value: 4 * H / m
              why: That is the square of the speed, with the root not yet taken.
        verify: 'U(s) = a * s - b * s^3; near(m * answer^2 / 2, U(argmax(U, 0, 10)) - U(argmin(U, -10, 0)), 0.0001)'
        steps:
          - title: Locate both equilibria
            text: |
              The slope is $@{a} - @{3 * b}x^2$, which is zero at $x = \pm @{d}$ m. The second derivative, $-@{6 * b}x$, is positive at the negative root, so that one is the valley.
          - title: Find the height of the barrier
            text: |
              The energy is $-@{H}$ J in the valley and $+@{H}$ J on the hill, a climb of @{2 * H} J. Beyond the hill, $U$ falls without end.
          - title: Supply that climb as kinetic energy
            text: |
              The particle must still be moving at the top.
              $$v = \sqrt{\frac{2 \times @{2 * H}}{@{m}}} \approx @{fix(sqrt(4 * H / m), 1)}\ \text{m/s}$$
        takeaway: A barrier's height is measured from where the particle starts, not from zero potential energy.
  - id: conservation-and-power
    title: Energy Accounts and Power
    cards:
      - title: Keep an energy account
        text: |
          Compare two instants. Whatever kinetic and potential energy has gone missing was dissipated by friction.
          $$K_i + U_i = K_f + U_f + \int f\,ds$$
          Use $mgh$ for gravity and $\tfrac12 kx^2$ for a spring. A spring that stores 12 J, launching a block against 3 N of friction, sends it $12/3 = 4$ m.

          Energy gives speeds but not contact forces. On a curved track, put the speed into the inward equation $\sum F = mv^2/r$. Contact is lost where the normal force reaches zero.
      - title: Power is the rate of work
        text: |
          $$P = \frac{dW}{dt} = \vec F \cdot \vec v$$
          A 40 N pull along a velocity of 3 m/s delivers 120 W at that instant. At a fixed power, the available force $P/v$ shrinks as the speed grows.

          Going the other way, work is the area under a graph of power against time. The power shown here does $\tfrac12(4)(30) = 60$ J of work, an average of 15 W.
        figures:
          - alt: Power rises in a straight line from zero to 30 W at 4 s. The triangle under it is shaded.
            plot: |
              x 0..5 "t (s)" step=1
              y 0..40 "P (W)" step=10
              axes height=110
              line 0,0 4,30 fill
    problems:
      - id: speed-from-a-power-graph
        title: Final speed from a power graph
        skill: 6
        variants:
          - {P: 8, m: 4, u: 3}
          - {P: 12, m: 4, u: 5}
          - {P: 16, m: 2, u: 6}
        let:
          W: 4 * P
          K: m * u^2 / 2
        prompt: |
          A @{m} kg cart is moving at @{u} m/s at $t = 0$. The graph shows the power delivered to it by the net force. What is its speed at $t = 6$ s?
        figures:
          - alt: Power rises steadily from zero to @{P} W at 4 s, and then stays constant until 6 s.
            plot: |
              x 0..6 "t (s)" step=1
              y 0..20 "P (W)" step=4
              axes height=150
              line 0,0 4,@{P} 6,@{P}
        choice:
          show: '@{fix(it, 1)} m/s'
          right: {value: sqrt(u^2 + 2 * W / m)}
          wrong:
            - value: sqrt(2 * W / m)
              why: That treats the area as the final kinetic energy. It is the gain on top of the starting @{K} J.
            - value: sqrt(u^2 + 12 * P / m)
              why: That applies the full @{P} W for all 6 s.
            - value: u + W / m
              why: That treats the area as an impulse. The area under a power graph is energy.
        verify: near(answer, ode(f(t, y) = P * min(t / 4, 1) / (m * y), 0, u, 6), 0.001)
        steps:
          - title: Find the energy delivered
            text: |
              Work is the area under the graph, a triangle and a rectangle.
              $$\tfrac12(4)(@{P}) + 2(@{P}) = @{W}\ \text{J}$$
          - title: Add the energy that the cart already had
            text: |
              It began with $\tfrac12(@{m})(@{u})^2 = @{K}$ J, so it ends with @{K + W} J.
          - title: Convert to a speed
            text: |
              Solve $K = \tfrac12 mv^2$ for the final instant.
              $$v = \sqrt{\frac{2 \times @{K + W}}{@{m}}} = @{sqrt(u^2 + 2 * W / m)}\ \text{m/s}$$
        takeaway: The area under a graph of net power is the change in kinetic energy.
      - id: power-of-a-hoist
        title: A hoist's power at one instant
        skill: 6
        kind: chain
        variants:
          - {m: 20, c: 0.25, T: 2}
          - {m: 10, c: 0.5, T: 2}
          - {m: 40, c: 0.5, T: 1}
        let:
          v: 3 * c * T^2
          a: 6 * c * T
        prompt: |
          A cable lifts a @{m} kg load so that its height is $y = ct^3$, where $c = @{c}$ m/s³. What power does the cable deliver to the load at $t = @{T}$ s? Use $g = 10$ m/s².
        choice:
          show: '@{round(it)} W'
          right: {value: m * (10 + a) * v}
          wrong:
            - value: m * a * v
              why: That is the power of the net force. The cable also works against gravity.
            - value: m * 10 * v
              why: That sets the tension equal to the weight, but the load is accelerating upward.
            - value: (m * 10 * c * T^3 + m * v^2 / 2) / T
              why: That divides the total work by the time, which gives the average power so far.
        verify: near(answer, slope(E(t) = 10 * m * c * t^3 + m * (3 * c * t^2)^2 / 2, T), 0.0001)
        steps:
          - title: Differentiate the height twice
            text: |
              The velocity is $3ct^2$ and the acceleration is $6ct$. At @{T} s they are @{v} m/s and @{a} m/s².
          - title: Find the tension
            text: |
              The cable must support the load and accelerate it.
              $$F_T = @{m}(10 + @{a}) = @{m * (10 + a)}\ \text{N}$$
          - title: Multiply by the velocity at that instant
            text: |
              The tension points along the motion.
              $$P = @{m * (10 + a)} \times @{v} = @{m * (10 + a) * v}\ \text{W}$$
        takeaway: The power of one force uses that force, not the net force, times the velocity at that instant.
      - id: floor-that-roughens
        title: Sliding onto an ever rougher floor
        skill: 5
        kind: chain
        prompt: |
          A small block slides along a level floor. Beyond $x = 0$, the coefficient of kinetic friction is $\mu = bx$, where $b$ is a positive constant. The block passes $x = 0$ at speed $v_0$ and stops at $x = D$. What is its speed at $x = D/2$?
        choice:
          right: $\tfrac{\sqrt3}{2}v_0$
          wrong:
            - text: $\tfrac{1}{\sqrt2}\,v_0$
              why: That removes half of the energy in half of the distance, which needs a constant friction force.
            - text: $\tfrac34 v_0$
              why: That is the fraction of the kinetic energy that remains. The speed goes with its square root.
            - text: $\tfrac12 v_0$
              why: That has the speed fall in proportion to distance. Most of the slowing happens on the rougher second half.
        verify: 's = ode(f(t, y) = [y[2], -y[1]], 0, [0, 1], pi / 6); near(s[1], 0.5, 0.001) and near(s[2], sqrt(3) / 2, 0.001) and answer == "$\tfrac{\sqrt3}{2}v_0$"'
        steps:
          - title: Find the energy lost by a general position
            text: |
              The friction force is $bxmg$, so it must be integrated.
              $$\int_0^x bmgx\,dx = \tfrac12 bmgx^2$$
          - title: Compare half the distance with all of it
            text: |
              The loss grows as $x^2$, and by $D$ it is all of the starting kinetic energy. By $D/2$ it is only a quarter.
          - title: Turn the remaining energy into a speed
            text: |
              Three quarters of the kinetic energy is left, so $v^2 = \tfrac34 v_0^2$.
              $$v = \tfrac{\sqrt3}{2}v_0$$
        takeaway: When friction varies with position, its integral tells how the energy loss is spread along the path.
      - id: drop-against-spring-and-friction
        title: How far a hanging block drops
        skill: 5
        kind: chain
        variants:
          - {n: 2, u: 0.5}
          - {n: 3, u: 0.5}
          - {n: 2, u: 0.25}
        prompt: |
          A block of mass $m$ on a table is attached to a wall by an ideal spring of constant $k$. A string over an ideal pulley joins it to a hanging block of mass $@{n}m$. The coefficient of kinetic friction on the table is @{u}. The blocks are released from rest with the spring relaxed, and they begin to move. How far does the hanging block drop before it first stops?
        figures:
          - alt: A spring joins a wall to a block on a table. A string runs from the block over a pulley at the table's edge to a hanging block.
            diagram: |
              ground 0,0 6.1,0
              ground 0,0 0,1.6 left
              spring 0,0.5 2.8,0.5 "k"
              block 3.5,0 1.4 1 "m" resting
              line 4.2,0.5 6.5,0.5
              pulley 6.5,0.1 0.4
              line 6.9,0.1 6.9,-1.4
              block 6.9,-1.9 1.1 1 "@{n}m"
              height 160
        choice:
          show: '$@{it}\,mg/k$'
          right: {value: 2 * (n - u)}
          wrong:
            - value: n - u
              why: That is where the forces balance. The blocks are moving fastest there and carry on as far again.
            - value: 2 * n
              why: That stores all of the lost gravitational energy in the spring, with none dissipated by friction.
            - value: 2 * (n + u)
              why: That has friction supplying energy. It opposes the slide and shortens the drop.
        verify: 's = ode(f(t, y) = [y[2], (n - u - y[1]) / (n + 1)], 0, [0, 0], pi * sqrt(n + 1)); abs(s[2]) < 0.001 and near(answer, s[1], 0.001)'
        steps:
          - title: Choose two instants with no kinetic energy
            text: |
              The blocks are at rest at release and again after a drop $d$. In between, the spring stretches by $d$ and the table block slides $d$.
          - title: Balance the energy
            text: |
              The gravitational energy that is lost goes to the spring and to friction.
              $$@{n}mgd = \tfrac12 kd^2 + @{u}\,mgd$$
          - title: Solve for the nonzero root
            text: |
              Dividing by $d$ gives $\tfrac12 kd = @{n - u}\,mg$, so
              $$d = @{2 * (n - u)}\,\frac{mg}{k}$$
        takeaway: A system stops where its energy account balances, which is beyond the point where its forces balance.
      - id: full-power-below-top-speed
        title: Acceleration at full power
        skill: 6
        kind: chain
        variants:
          - {n: 2}
          - {n: 3}
          - {n: 4}
        prompt: |
          A car of mass $m$ on a level road is driven with a constant power $P$. The only resistance is a drag force proportional to the square of its speed, and its top speed is $V$. What is its acceleration when its speed is $V/@{n}$?
        choice:
          show: '$@{frac(it)}\,P/(mV)$'
          right: {value: n - 1 / n^2}
          wrong:
            - value: n
              why: That uses the driving force alone and leaves out the drag.
            - value: 1 - 1 / n^2
              why: That holds the driving force at its top-speed value. At a fixed power it is larger when the car is slower.
            - value: n - 1 / n
              why: That makes the drag proportional to the speed instead of to its square.
        verify: 'v = 1 / n; near(answer * v + v^3, 1)'
        steps:
          - title: Use the top speed to find the drag
            text: |
              At top speed the drag equals the driving force, $P/V$. At $1/@{n}$ of that speed it is $1/@{n^2}$ as large.
          - title: Find the driving force at the lower speed
            text: |
              The power is unchanged, so the force is greater.
              $$F = \frac{P}{V/@{n}} = \frac{@{n}P}{V}$$
          - title: Divide the net force by the mass
            text: |
              The drag opposes the driving force.
              $$a = \left(@{n} - @{frac(1, n^2)}\right)\frac{P}{mV} = @{frac(n - 1 / n^2)}\,\frac{P}{mV}$$
        takeaway: Constant power is not constant force, since the force is the power divided by the present speed.
      - id: leaving-a-dome
        title: Where a puck leaves a dome
        skill: 5
        kind: chain
        variants:
          - {n: 4}
          - {n: 3}
          - {n: 5}
        let:
          h: (2 + 1 / n) / 3
        prompt: |
          A small puck is at the top of a fixed, frictionless hemisphere of radius $R$ that rests on a level floor. It is given a horizontal speed $v_0 = \sqrt{gR/@{n}}$. At what height above the floor does it lose contact with the hemisphere?
        figures:
          - alt: A puck moves horizontally at the top of a dome of radius R that stands on the floor.
            diagram: |
              ground -4.5,0 4.5,0
              sector 0,0 3.5 0..180 fill
              line 0,0 3.5<140 "R" dashed
              block 0,3.5 0.6 0.35 resting
              arrow 0.3,3.7 2,3.7 "v_0" orange
              height 140
        choice:
          show: '$@{coef(frac(it), "R")}$'
          right: {value: h}
          wrong:
            - value: 2 / 3
              why: That is the height for a puck that starts almost at rest. A faster puck leaves sooner.
            - value: (2 - 1 / n) / 3
              why: That subtracts the starting kinetic energy instead of adding it.
            - value: 1 / n
              why: That uses the launch speed in the condition for leaving, but the puck speeds up as it descends.
        verify: 'v2 = 1 / n + 2 * integrate(f(q) = sin(q), 0, acos(answer)); near(answer, v2)'
        steps:
          - title: Write the condition for losing contact
            text: |
              At a height $h$, the inward component of the weight is $mg(h/R)$. When the normal force reaches zero, that alone equals $mv^2/R$, so $v^2 = gh$.
          - title: Find the speed at that height from energy
            text: |
              The puck has dropped $R - h$, and the surface does no work.
              $$v^2 = \frac{gR}{@{n}} + 2g(R - h)$$
          - title: Make the two expressions agree
            text: |
              Set the right side equal to $gh$ and cancel $g$.
              $$3h = @{frac(2 + 1 / n)}R \qquad h = @{frac(h)}R$$
        takeaway: To find where contact ends, combine energy conservation with the inward force equation at zero normal force.
