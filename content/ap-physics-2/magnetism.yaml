skills:
  - Predict how dipoles and magnetic materials respond to a field
  - Find the force on a moving charge and the path that it follows
  - Find the magnetic field near long, straight wires
  - Find the magnetic force on a current-carrying wire
  - Find the emf induced by a changing flux or a moving conductor
  - Find the direction and effect of an induced current with Lenz's law
lessons:
  - id: magnetic-fields
    title: Magnets and Their Fields
    cards:
      - title: Dipoles line up with a field
        text: |
          Every magnet is a **dipole**, with both a north and a south pole. A field pushes the north pole along its direction and the south pole the other way, so a compass points along the **net** field.

          In **ferromagnetic** materials, such as iron, atomic dipoles align strongly in domains and can stay aligned. In **paramagnetic** materials they align weakly, and only while the field is there. Both kinds are drawn toward a magnet. In **diamagnetic** materials the field induces weak dipoles that oppose it, so they are pushed away.
      - title: A current's field circles the wire
        text: |
          At a distance $r$ from a long, straight wire,
          $$B = \frac{\mu_0I}{2\pi r}$$
          Here $\mu_0/(2\pi)$ is $2 \times 10^{-7}$ T·m/A, so 5 A makes a field of 10 μT at 0.1 m.

          Point your right thumb along the current, and your fingers curl along the field. It is always **perpendicular** to the line from the wire. A dot means out of the page, and a cross means into it. Fields from several sources add as vectors.
        figures:
          - alt: A current comes out of the page. Its field circles it counterclockwise, pointing up on the right and down on the left.
            diagram: |
              field 0,0 out
              circle 0,0 1.6 dashed gray
              arrow 1.6,0 1.6,1.4 "B" orange
              arrow -1.6,0 -1.6,-1.4 "B" orange
              height 120
    problems:
      - id: three-samples
        title: Three samples near a strong magnet
        skill: 1
        prompt: |
          Three unmagnetized samples are hung on threads near one pole of a strong magnet. The magnet is then removed, and each sample is tested with a compass. Match each observation to the behavior of the sample's dipoles.
        match:
          - left: Strongly attracted, and later turns the compass
            right: Aligned with the field, and stayed so
            why: This is ferromagnetism, in which whole domains line up and can remain that way.
          - left: Weakly attracted, with no effect later
            right: Aligned with the field, then scrambled
            why: This is paramagnetism, in which thermal motion undoes the slight alignment once the field is gone.
          - left: Weakly repelled, with no effect later
            right: Induced against the field, then vanished
            why: This is diamagnetism, in which the applied field creates the opposing dipoles.
        steps:
          - title: Use the direction of the force
            text: |
              Dipoles that line up with the field present an unlike pole to the magnet, and are attracted. Repulsion means that they point against the field.
          - title: Use the test made without the magnet
            text: |
              A sample has a field of its own afterward only if its dipoles are still aligned.
          - title: Name the three behaviors
            text: |
              Strong and lasting is ferromagnetic. Weak and temporary is paramagnetic if the sample is attracted, and diamagnetic if it is repelled.
        takeaway: The direction of the force shows how a material's dipoles line up, and a later test shows whether they stay so.
      - id: magnet-in-uniform-field
        title: A bar magnet in a uniform field
        skill: 1
        prompt: |
          A bar magnet lies on a frictionless table in a uniform, horizontal magnetic field, as seen from above in the figure. It is released from rest. How does it begin to move?
        figures:
          - alt: The field points to the right. The magnet lies across the field, with its north pole toward the top of the page.
            diagram: |
              arrow -3.5,2 3.5,2 "B" gray
              arrow -3.5,-2 3.5,-2 gray
              rect -0.5,0 0.5,1.5 "N" fill red
              rect -0.5,-1.5 0.5,0 "S" fill blue
              height 140
        choice:
          right: It turns clockwise, and its center stays put
          wrong:
            - text: It turns counterclockwise, and its center stays put
              why: That would swing the south pole along the field. It is the north pole that is pushed that way.
            - text: It turns clockwise, and its center moves right
              why: A net force needs a field that is stronger at one pole than at the other.
            - text: It does not turn, and its center moves right
              why: That pushes both poles along the field, but the south pole is pushed against it.
        steps:
          - title: Find the push on each pole
            text: |
              The north pole is pushed to the right, along the field. The south pole is pushed to the left.
          - title: Add the forces
            text: |
              The field is equally strong at both poles, so the forces cancel and the center of mass stays at rest.
          - title: Add the torques
            text: |
              A push to the right at the top and a push to the left at the bottom both turn the magnet clockwise.
        takeaway: A uniform field can turn a magnetic dipole but cannot pull it anywhere.
      - id: beside-two-wires
        title: The field beside a pair of wires
        skill: 3
        variants:
          - {I1: 15, I2: 4, d: 10, s: 5}
          - {I1: 6, I2: 9, d: 20, s: 10}
          - {I1: 12, I2: 7, d: 8, s: 4}
        let:
          A: 20 * I1 / (d + s)
          B: 20 * I2 / s
        prompt: |
          Two long wires are perpendicular to the page. The left one carries @{I1} A out of the page, and the right one carries @{I2} A into it. What is their net magnetic field at P, taking the direction toward the top of the page as positive? Use $\mu_0/(2\pi) = 2 \times 10^{-7}$ T·m/A.
        figures:
          - alt: Two wires are @{d} cm apart on a horizontal line. P is on the same line, @{s} cm to the right of the right wire.
            diagram: |
              field 0,0 out
              field 5,0 into
              text 0,0.8 "@{I1} A"
              text 5,0.8 "@{I2} A"
              point 7.5,0 "P" above
              dim 0,0 5,0 "@{d} cm" below offset=24
              dim 5,0 7.5,0 "@{s} cm" below offset=24
        number:
          answer: A - B
          unit: μT
          slips:
            - value: A + B
              why: Opposite currents reinforce each other between the wires. Outside the pair, their fields oppose.
            - value: 20 * I1 / d - B
              why: That puts the left wire @{d} cm from P. It is @{d + s} cm away.
        verify: fld(I, r) = 0.2 * cross([0, 0, I], [r, 0, 0]) / r^2; near(answer, (fld(I1, (d + s) / 100) + fld(-I2, s / 100))[2])
        steps:
          - title: Find the direction of each field at the point
            text: |
              The left wire's field circles counterclockwise, so it points up at P. The right wire's circles clockwise, so it points down.
          - title: Find the size of each field
            text: |
              In microteslas, each is $0.2I/r$, with $r$ in meters.
              $$\begin{aligned} (0.2)(@{I1})/@{(d + s) / 100} &= @{A} \\ (0.2)(@{I2})/@{s / 100} &= @{B} \end{aligned}$$
          - title: Add them with their signs
            text: |
              The net field is $@{A} - @{B} = @{A - B}$ μT, which points toward the @{A > B ? "top" : "bottom"} of the page.
        takeaway: Settle the direction of each wire's field with the right-hand rule before adding any numbers.
      - id: crossed-wires
        title: The field near two crossed wires
        skill: 3
        kind: chain
        variants:
          - {n: 3, a: 2}
          - {n: 2, a: 3}
          - {n: 5, a: 2}
        prompt: |
          Two long, insulated wires cross at right angles in the plane of the page, carrying currents $I_0$ and $@{n}I_0$. The wire that carries $I_0$ makes a field of size $B$ at P. What is the net magnetic field at P?
        figures:
          - alt: A horizontal wire carries I₀ to the right, and a vertical wire carries @{n}I₀ toward the top of the page. P is a distance d above the horizontal wire and @{a}d to the right of the vertical one.
            diagram: |
              arrow -1.5,0 7,0 "I_0" blue
              arrow 0,-1 0,3.4 "@{n} I_0" blue
              line 0,1.8 @{1.8 * a},1.8 "@{a}d" above dashed gray
              line @{1.8 * a},0 @{1.8 * a},1.8 "d" right dashed gray
              point @{1.8 * a},1.8 "P" above-right
              height 160
        choice:
          show: '$@{coef(frac(abs(it)), "B")}$, @{it > 0 ? "out of" : "into"} the page'
          right: {value: 1 - n / a}
          wrong:
            - value: 1 + n / a
              why: That gives both fields the same direction. P is on the left of one current and on the right of the other.
            - value: n / a - 1
              why: That curls both fields the wrong way, as a left hand would.
            - value: 1 - n / a^2
              why: That uses an inverse-square law. The field of a long wire falls as $1/r$.
        verify: near(answer, (cross([1, 0, 0], [0, 1, 0]) + cross([0, n, 0], [a, 0, 0]) / a^2)[3])
        steps:
          - title: Apply the right-hand rule to each wire
            text: |
              Above a rightward current, the field is out of the page. To the right of an upward current, it is into the page.
          - title: Scale the field of the second wire
            text: |
              The field is proportional to $I/r$. With @{n} times the current at @{a} times the distance, it is $@{frac(n, a)}B$.
          - title: Combine the opposite fields
            text: |
              Take out of the page as positive.
              $$B - @{frac(n, a)}B = @{frac(a - n, a)}B$$
              The net field points @{a > n ? "out of" : "into"} the page.
        takeaway: Wires in one plane make fields perpendicular to it at points in that plane, so those fields simply add or subtract.
      - id: compass-under-a-wire
        title: A compass beneath a wire
        skill: 1
        kind: chain
        variants:
          - {r: 2, th: 30}
          - {r: 3, th: 60}
          - {r: 5, th: 35}
        let:
          B: 20 * tand(th)
          I: B * r / 20
        prompt: |
          A long, horizontal wire runs north and south, @{r} cm directly **above** a small compass. With no current, the needle points north along Earth's horizontal field of 20 μT. With a current, it points @{th}° west of north. What is the current? Use $\mu_0/(2\pi) = 2 \times 10^{-7}$ T·m/A.
        choice:
          show: '@{fix(abs(it), 1)} A, toward the @{it > 0 ? "north" : "south"}'
          right: {value: I}
          wrong:
            - value: -I
              why: A southward current makes a westward field above the wire. The compass is below it.
            - value: r * sind(th)
              why: That takes 20 μT as the size of the net field. It is only the northward component.
            - value: -r * sind(th)
              why: That takes 20 μT as the net field, and uses the direction of the field above the wire.
        verify: F = [0, 20, 0] + 0.2 * cross([0, answer, 0], [0, 0, -1]) / (r / 100); near(atan2d(-F[1], F[2]), th)
        steps:
          - title: Split the net field into its two sources
            text: |
              The needle points along the net field. Earth supplies the northward part, and the wire supplies the westward part. In microteslas,
              $$B = 20\tan @{th}^\circ \approx @{sig(B, 3)}$$
          - title: Find the current that makes this field
            text: |
              In microteslas the wire's field is $0.2I/r$, with $r$ in meters.
              $$I = \frac{(@{sig(B, 3)})(@{r / 100})}{0.2} \approx @{fix(I, 1)}\ \text{A}$$
          - title: Find its direction
            text: |
              For the fingers of your right hand to point west underneath the wire, your thumb must point north.
        takeaway: When two fields are perpendicular, the tangent of a compass's deflection is the ratio of their strengths.
      - id: above-two-wires
        title: The field above a pair of wires
        skill: 3
        kind: chain
        variants:
          - {a: 3, h: 4}
          - {a: 4, h: 3}
          - {a: 12, h: 5}
        let:
          r: sqrt(a^2 + h^2)
        prompt: |
          Two long wires carry equal currents, the left one out of the page and the right one into it. Point P is directly above their midpoint. Each wire alone makes a field of size $B$ at P. What is the net field at P? Up means toward the top of the page.
        figures:
          - alt: The wires are @{2 * a} cm apart on a horizontal line. P is @{r} cm from each of them.
            diagram: |
              line @{-a},0 0,@{h} "@{r} cm" above-left dashed gray
              line @{a},0 0,@{h} "@{r} cm" above-right dashed gray
              field @{-a},0 out
              field @{a},0 into
              point 0,@{h} "P" above
              dim @{-a},0 @{a},0 "@{2 * a} cm" below offset=24
              height 170
        choice:
          show: '$@{frac(abs(it[1] + it[2]))}B$, @{it[1] != 0 ? "to the left" : (it[2] > 0 ? "up" : "down")}'
          right: {value: '[0, 2 * a / r]'}
          wrong:
            - value: '[0, 2]'
              why: That adds the sizes, but the two fields are not parallel and partly cancel.
            - value: '[0, 2 * h / r]'
              why: That takes the vertical share of each dashed line. Each field is perpendicular to its line.
            - value: '[-2 * h / r, 0]'
              why: That would be the field if both currents came out of the page.
        verify: F = (cross([0, 0, 1], [a, h, 0]) + cross([0, 0, -1], [-a, h, 0])) / norm([a, h]); near(answer[1] + 5, F[1] + 5) and near(answer[2] + 5, F[2] + 5)
        steps:
          - title: Draw each field at right angles to its dashed line
            text: |
              The left wire's field circles counterclockwise, so at P it points up and to the left. The right wire's points up and to the right. The horizontal parts cancel.
          - title: Find the vertical part of one field
            text: |
              Each dashed line runs @{a} cm horizontally in its @{r} cm. Turning it through 90° makes that the vertical share.
              $$B_y = @{frac(a, r)}B$$
          - title: Add the two vertical parts
            text: |
              Both point up.
              $$B_\text{net} = 2 \cdot @{frac(a, r)}B = @{frac(2 * a, r)}B$$
        takeaway: A wire's magnetic field is tangent to a circle around it, unlike the radial electric field of a charge.
  - id: magnetic-forces
    title: Magnetic Forces
    cards:
      - title: A sideways force on a moving charge
        text: |
          A charge that moves at an angle $\theta$ to a magnetic field feels a force
          $$F = |q|vB\sin\theta$$
          Point your right fingers along the velocity and curl them toward the field. Your thumb gives the force on a **positive** charge. Reverse it for a negative one.

          The force is perpendicular to the velocity, so it never changes the speed. Moving across a uniform field, the charge follows a circle with $|q|vB = mv^2/r$.
          $$r = \frac{mv}{|q|B}$$
        figures:
          - alt: In a field into the page, a positive charge moves to the right and feels a force toward the top of the page.
            diagram: |
              field 2.4,1.6 into "B"
              circle 0,0 0.35 "+" red
              arrow 0.35,0 3,0 "v" blue
              arrow 0,0.35 0,2 "F" orange
              height 110
      - title: The force on a wire
        text: |
          A current is moving charge, so a length $\ell$ of wire in a field feels a force
          $$F = I\ell B\sin\theta$$
          Use the same right-hand rule, with the current in place of the velocity. A 0.5 m wire that carries 4 A across a 0.3 T field feels $(4)(0.5)(0.3) = 0.6$ N. Whatever makes the field feels an equal and opposite force.

          Each of two parallel wires lies in the other's field. Currents in the **same** direction attract, and **opposite** currents repel.
    problems:
      - id: charge-beside-a-wire
        title: A particle moving near a wire
        skill: 2
        kind: chain
        variants:
          - {name: An electron, q: -1, vx: 1, vy: 0, way: parallel to the current, key: away}
          - {name: A proton, q: 1, vx: 0, vy: -1, way: straight toward the wire, key: left}
          - {name: An electron, q: -1, vx: -1, vy: 0, way: opposite to the current, key: toward}
        prompt: |
          A long wire carries a current to the right. @{name} is moving @{way}, in the plane of the page, as shown. What is the direction of the magnetic force on it?
        figures:
          - alt: A horizontal wire carries a current to the right. A particle above it on the page moves @{way}.
            diagram: |
              arrow 0,0 8,0 "I" thick
              arrow 4,2.4 @{4 + 1.5 * vx},@{2.4 + 1.5 * vy} "v" blue mid
              point 4,2.4
              height 120
        choice:
          pick: key
          options:
            - id: away
              text: Away from the wire
              why: That needs a positive charge moving against the current, or a negative one moving along it.
            - id: toward
              text: Toward the wire
              why: That needs a positive charge moving along the current, or a negative one moving against it.
            - id: left
              text: To the left
              why: That is along the particle's line of motion, but a magnetic force is perpendicular to the velocity.
            - id: out
              text: Out of the page
              why: That is the direction of the wire's field there. The force is perpendicular to the field.
        verify: 'F = q * cross([vx, vy, 0], cross([1, 0, 0], [0, 1, 0])); answer == (F[2] > 0 ? "away" : (F[2] < 0 ? "toward" : (F[1] < 0 ? "left" : "none")))'
        steps:
          - title: Find the wire's field at the particle
            text: |
              With your right thumb along the current, your fingers come out of the page on the particle's side of the wire.
          - title: Find the force that a positive charge would feel
            text: |
              Point your fingers along the velocity and curl them out of the page. Your thumb points @{vx > 0 ? "toward the wire" : (vx < 0 ? "away from the wire" : "to the left")}.
          - title: Allow for the sign of the charge
            text: |
              @{q > 0 ? "A proton is positive, so that is the direction of the force on it" : (vx > 0 ? "An electron is negative, so the force on it is away from the wire" : "An electron is negative, so the force on it is toward the wire")}.
        takeaway: Find the field from its source, then the force on a positive charge, and reverse that for a negative one.
      - id: crossed-fields
        title: A different particle in crossed fields
        skill: 2
        kind: chain
        variants:
          - {name: an electron, q: -1, n: 3}
          - {name: an alpha particle, q: 2, n: 3}
          - {name: an oxide ion, q: -2, n: 4}
        let:
          net: q * (n - 1)
        prompt: |
          A proton, of charge $+e$, moves to the right at speed $v$ through uniform electric and magnetic fields without being deflected. The electric force on it is $F$, downward. Next, @{name} of charge $@{coef(q, "e")}$ enters along the same line at speed $@{n}v$. What is the net force on it as it enters? Ignore gravity.
        choice:
          show: '$@{it == 0 ? 0 : coef(abs(it), "F")}$@{it == 0 ? "" : (it > 0 ? ", upward" : ", downward")}'
          right: {value: net}
          wrong:
            - value: '0'
              why: Changing only the charge would keep the forces balanced. Changing the speed alters the magnetic force alone.
            - value: -net
              why: That has the electric force winning, but it is the magnetic force that grows with speed.
            - value: q * n
              why: That is the magnetic force alone. The electric force still acts against it.
        verify: near(answer, (q * ([0, -1, 0] + cross([n, 0, 0], [0, 0, -1])))[2])
        steps:
          - title: Use the proton to learn about the magnetic force
            text: |
              The proton goes straight, so the magnetic force on it is $F$ upward. That is, $eE = evB = F$.
          - title: Scale each force for the new particle
            text: |
              The electric force depends on the charge alone, and is $@{coef(abs(q), "F")}$ @{q > 0 ? "downward" : "upward"}. The magnetic force also grows with speed, and is $@{abs(q * n)}F$ @{q > 0 ? "upward" : "downward"}.
          - title: Combine the opposing forces
            text: |
              The magnetic force is the larger, so the net force is @{q > 0 ? "upward" : "downward"}.
              $$@{abs(q * n)}F - @{coef(abs(q), "F")} = @{abs(net)}F$$
        takeaway: Crossed fields balance at only one speed, whatever the charge, and above it the magnetic force wins.
      - id: magnet-on-a-balance
        title: A magnet's field from a balance
        skill: 4
        kind: chain
        variants:
          - {L: 5, I: 4, d: 3}
          - {L: 4, I: 5, d: 4}
          - {L: 8, I: 5, d: 2}
        let:
          F: d / 100
          B: F / (I * L / 100)
        prompt: |
          A magnet sits on a balance. A separately clamped, horizontal wire passes between its poles, with @{L} cm of the wire at right angles to the uniform, horizontal field. The graph shows the balance's reading against the current. What is the field strength, and which way is the force on the **wire**? Use $g = 10$ m/s².
        figures:
          - alt: The reading rises in a straight line from 80 g at zero current to @{80 + d} g at @{I} A.
            plot: |
              x 0..6 "I (A)" step=1
              y 79..85 "Reading (g)" step=1
              line 0,80 @{I},@{80 + d}
              point 0,80
              point @{I},@{80 + d}
        choice:
          show: '@{sig(abs(it), 2)} T, @{it > 0 ? "upward" : "downward"}'
          right: {value: B}
          wrong:
            - value: -B
              why: The balance shows the force on the magnet, which is downward. The force on the wire is its third-law partner.
            - value: B / 10
              why: That uses the extra kilograms as if they were newtons. They must be multiplied by $g$.
            - value: -B / 10
              why: That leaves out $g$, and gives the direction of the force on the magnet.
        verify: near((0.08 * 10 + I * (L / 100) * answer) / 10 * 1000, 80 + d)
        steps:
          - title: Turn the change in the reading into a force
            text: |
              The first 80 g is the magnet itself. At @{I} A, it presses down harder by
              $$F = (@{d / 1000})(10) = @{F}\ \text{N}$$
          - title: Transfer that force to the wire
            text: |
              The wire pushes the magnet down, so the magnet pushes the wire **up** with @{F} N.
          - title: Solve for the field
            text: |
              The wire is perpendicular to the field, so $F = I\ell B$.
              $$B = \frac{@{F}}{(@{I})(@{L / 100})} = @{B}\ \text{T}$$
        takeaway: A magnet that pushes on a current is pushed back equally hard.
      - id: two-ions-one-spectrometer
        title: Two ions in a mass spectrometer
        skill: 2
        kind: chain
        variants:
          - {k: 2, n: 3}
          - {k: 3, n: 2}
          - {k: 3, n: 4}
        prompt: |
          Ions are accelerated from rest through one fixed potential difference, and then enter a uniform magnetic field at right angles to it. An ion of mass $m$ and charge $+e$ follows a circle of radius $r$. An ion of charge $+@{k}e$ follows a circle of radius $@{n}r$. What is its mass?
        choice:
          show: '$@{coef(frac(it), "m")}$'
          right: {value: k * n^2}
          wrong:
            - value: k * n
              why: That gives the ions equal speeds. They share a potential difference, so their speeds depend on charge and mass.
            - value: k^2 * n^2
              why: That gives the ions equal kinetic energies, but the one with more charge gains more energy.
            - value: n^2 / k
              why: That has more charge widening the circle. At a given mass, more charge makes it tighter.
        verify: rad(M, q) = M * sqrt(2 * q * 50 / M) / (q * 0.3); near(rad(answer, k), n * rad(1, 1))
        steps:
          - title: Write one equation for each stage
            text: |
              The potential difference sets the kinetic energy, and the field sets the circle.
              $$q\,\Delta V = \tfrac12 mv^2 \qquad v = \frac{qBr}{m}$$
          - title: Eliminate the unknown speed
            text: |
              Substitute for $v$, and solve for the mass.
              $$q\,\Delta V = \frac{q^2B^2r^2}{2m}$$
              $$m = \frac{qB^2r^2}{2\,\Delta V}$$
          - title: Scale from one ion to the other
            text: |
              Both ions have the same $B$ and $\Delta V$, so the mass goes as $qr^2$.
              $$m' = (@{k})(@{n})^2m = @{k * n^2}m$$
        takeaway: Before comparing circular paths, check whether the particles share a speed, an energy or an accelerating voltage.
      - id: loop-beside-a-wire
        title: The net force on a loop near a wire
        skill: 4
        kind: chain
        variants:
          - {n: 2}
          - {n: 3}
          - {n: 4}
        prompt: |
          A rigid rectangular loop lies in the same plane as a long, straight wire, with the currents shown. The wire exerts a force of size $F$ on the nearest side of the loop. What net force does it exert on the whole loop?
        figures:
          - alt: A long wire carries a current to the right. Above it, a rectangular loop carries a clockwise current. The loop's near side is a distance d from the wire, and its far side is @{n}d beyond that.
            diagram: |
              arrow -1,0 8,0 "I_1" thick
              line 6,1 1,1 midarrow blue
              line 1,1 1,@{1 + n} midarrow blue
              line 1,@{1 + n} 6,@{1 + n} "I_2" above midarrow blue
              line 6,@{1 + n} 6,1 midarrow blue
              dim 1,0 1,1 "d" left
              dim 6,1 6,@{1 + n} "@{n}d" right
        choice:
          show: '$@{frac(abs(it))}F$, @{it > 0 ? "away from" : "toward"} the wire'
          right: {value: n / (n + 1)}
          wrong:
            - value: -n / (n + 1)
              why: That has opposite currents attracting, as opposite charges do. Opposite currents repel.
            - value: 1 - 1 / (n + 1)^2
              why: That weakens the field with the square of the distance. For a long wire it falls as $1/r$.
            - value: 1 + 1 / (n + 1)
              why: That pushes the near and far sides the same way, but their currents are opposite.
        verify: near(answer, -slope(U(y) = log((y + n) / y), 1), 1e-4)
        steps:
          - title: Deal with the sides perpendicular to the wire
            text: |
              They lie in matching fields and carry opposite currents, so their forces cancel.
          - title: Find the force on each parallel side
            text: |
              The near side's current is opposite to the wire's, so it is repelled with $F$. The far side is attracted, but it is $@{n + 1}d$ away, so its force is only $F/@{n + 1}$.
          - title: Add the two forces
            text: |
              The nearer side wins, and the loop is pushed away.
              $$F - \frac{F}{@{n + 1}} = @{frac(n, n + 1)}F$$
        takeaway: A current loop feels a net force only in a nonuniform field, and the side in the stronger field decides its direction.
      - id: crossing-a-field-strip
        title: Time to cross a strip of field
        skill: 2
        kind: chain
        prompt: |
          A particle of mass $m$ and charge $+q$ enters a strip of uniform magnetic field $B$ at speed $v$, perpendicular to the field and to the strip's edge. The strip is very long, and its width is $w = mv/(2qB)$. Only the magnetic force acts. How long is the particle in the field?
        figures:
          - alt: A particle moves to the right toward a vertical strip of width w, in which the field points into the page.
            diagram: |
              field 3.3,0.3 5.7,3.7 into
              line 3,0 3,4 dashed gray
              line 6,0 6,4 dashed gray
              arrow 0.5,2 2.8,2 "v" blue mid above
              point 0.5,2 "+q" left
              dim 3,0 6,0 "w" below
              height 160
        choice:
          right: $\pi m/(6qB)$
          wrong:
            - text: $m/(2qB)$
              why: That is $w/v$, the time for a straight crossing. The curved path is longer than $w$.
            - text: $\pi m/(3qB)$
              why: That uses $\cos\theta = w/r$. The width is the side opposite the angle turned, so it gives the sine.
            - text: $\pi m/(qB)$
              why: That is the time for a half circle, but the strip is too narrow to turn the particle around.
        steps:
          - title: Compare the radius of the path with the width
            text: |
              The radius is $r = mv/(qB)$, which is $2w$. The particle leaves through the far edge after only part of a circle.
          - title: Find the angle through which it turns
            text: |
              The circle's center is on the near edge. After turning through $\theta$, the particle is $r\sin\theta$ from that edge.
              $$\sin\theta = \frac{w}{r} = \frac12$$
              So $\theta$ is 30°, or $\pi/6$ radians.
          - title: Divide the length of the arc by the speed
            text: |
              The magnetic force does no work, so the speed is still $v$.
              $$t = \frac{r\theta}{v} = \frac{\pi m}{6qB}$$
        takeaway: The time that a charge spends in a uniform magnetic field is proportional to the angle through which it turns.
  - id: induction
    title: Electromagnetic Induction
    cards:
      - title: A changing flux makes an emf
        text: |
          The **magnetic flux** through a loop is the perpendicular part of the field times the area that it passes through. A coil of $N$ turns has an emf only while that flux is **changing**.
          $$\Phi = BA\cos\theta \qquad |\mathcal{E}| = N\left|\frac{\Delta\Phi}{\Delta t}\right|$$
          A conductor of length $\ell$ that sweeps across a field at speed $v$ covers an area $\ell v$ each second, so
          $$\mathcal{E} = B\ell v$$
          A 0.4 m rod moving at 5 m/s across 0.5 T has $(0.5)(0.4)(5) = 1$ V.
      - title: The induced current opposes the change
        text: |
          By **Lenz's law**, an induced current makes a field that opposes the **change** in flux. It works against a growing flux and props up a shrinking one. A counterclockwise current makes a field toward you inside its loop.

          As this rod moves right, the flux into the page grows, so the current is counterclockwise. The field then pushes the rod to the left with a force $I\ell B$. The work done against that force is what the resistor dissipates.
        figures:
          - alt: A rod slides to the right along two rails that are joined at their left ends, in a field into the page. The current in the rod is toward the top of the page.
            diagram: |
              line 7,0 0,0 0,3 7,3
              field 0.6,0.5 3.2,2.5 into
              field 5.4,0.5 6.7,2.5 into
              line 4.2,0 4.2,3 thick blue midarrow
              text 4.5,2.3 "I" right blue
              arrow 4.4,1 7.2,1 "v" orange
              height 110
    problems:
      - id: rank-moving-loops
        title: Four loops and the edge of a field
        skill: 5
        prompt: |
          Four rectangular loops in the plane of the page move to the right. Beyond a vertical boundary there is a uniform field into the page. Each loop's height is measured along that boundary. Order the loops by the size of the emf around them, least first.
        order:
          - text: Height $3L$, width $L$, speed $3v$, fully inside
            why: Its flux is large but constant, so there is no emf around it.
          - text: Height $L$, width $4L$, speed $v$, halfway in
            why: Its width does not affect how fast it gains flux, so its emf is $BLv$.
          - text: Height $2L$, width $L$, speed $v$, halfway in
            why: Its leading side is twice as long, which gives $2BLv$.
          - text: Height $L$, width $L$, speed $3v$, halfway in
            why: It is the smallest loop, but it gains area in the field fastest, giving $3BLv$.
        steps:
          - title: Ask which loops have a changing flux
            text: |
              A loop that is fully inside a uniform field keeps the same flux as it moves. Only the three at the boundary have an emf.
          - title: Find how fast each gains area in the field
            text: |
              Each second adds a strip whose area is the loop's height times its speed. The width decides only how long this lasts.
          - title: Compare the products of height and speed
            text: |
              They are $Lv$, $2Lv$ and $3Lv$, and each emf is $B$ times as much.
        takeaway: An emf depends on how fast the flux changes, not on how much flux there is.
      - id: fading-current
        title: A ring beside a fading current
        skill: 6
        kind: chain
        prompt: |
          A metal ring lies in the plane of the page, beside a long wire. The wire's current is to the right and is **decreasing**. What is the direction of the current induced in the ring, and of the net magnetic force on the ring?
        figures:
          - alt: A horizontal wire carries a current to the right. A ring lies above it on the page.
            diagram: |
              arrow 0,0 8,0 "I" thick
              circle 4,1.9 1.3 blue thick
              height 120
        choice:
          right: Counterclockwise, and toward the wire
          wrong:
            - text: Clockwise, and away from the wire
              why: That opposes the wire's field itself. The ring opposes the change, so it props up a shrinking flux.
            - text: Counterclockwise, and away from the wire
              why: The nearest part of the ring then carries a current to the right, like the wire, and parallel currents attract.
            - text: Clockwise, and toward the wire
              why: A clockwise current would make a field into the page, speeding up the loss of flux out of it.
        steps:
          - title: Find the flux and how it is changing
            text: |
              Above a rightward current, the field is out of the page. That flux through the ring is shrinking.
          - title: Find the current that opposes the change
            text: |
              The ring must add field out of the page, which takes a counterclockwise current.
          - title: Look at the part of the ring in the strongest field
            text: |
              The part nearest the wire carries a current to the right, so it is attracted. The far part is repelled less strongly, and the net force is toward the wire.
        takeaway: When the flux through a loop is falling, the induced field points the same way as the original one.
      - id: coil-around-a-field
        title: A coil around a reversing field
        skill: 5
        kind: chain
        variants:
          - {N: 50, a: 20, A: 80, R: 4, B1: 0.6, B2: 0.2, T: 0.4}
          - {N: 100, a: 30, A: 50, R: 5, B1: 0.2, B2: 0.4, T: 0.3}
          - {N: 40, a: 25, A: 100, R: 2, B1: 0.4, B2: 0.2, T: 0.2}
        let:
          s: (B1 + B2) / T
          E: N * s * a / 1e4
        prompt: |
          A flat coil has @{N} turns, an area of @{A} cm² and a total resistance of @{R} Ω. A uniform field passes at right angles through @{a} cm² of that area, and is negligible over the rest. The graph shows this field. What is the size of the current in the coil at the instant when the field is zero?
        figures:
          - alt: The field falls in a straight line from @{B1} T at 0 s to −@{B2} T at @{T} s, and then stays level.
            plot: |
              x 0..0.5 "t (s)" step=0.1
              y -0.6..0.6 "B (T)" step=0.2
              line 0,@{B1} @{T},-@{B2} 0.5,-@{B2}
        number:
          answer: 1000 * E / R
          unit: mA
          slips:
            - value: '0'
              why: The flux is zero at that instant, but it is still changing.
            - value: 1000 * E / R * A / a
              why: That uses the coil's whole area. Only the part that the field passes through has any flux.
            - value: 1000 * E / R / N
              why: That is for a single turn. The emfs of all @{N} turns add.
        verify: near(integrate(f(t) = answer / 1000 * R, 0, T), N * B1 * a / 1e4 + N * B2 * a / 1e4)
        steps:
          - title: Find how fast the field is changing
            text: |
              The graph has the same slope all along its straight piece, including where it crosses zero. Its size is
              $$\frac{@{B1} + @{B2}}{@{T}} = @{s}\ \text{T/s}$$
          - title: Find the emf of the whole coil
            text: |
              Each turn surrounds the same @{a / 1e4} m² of field.
              $$\mathcal{E} = (@{N})(@{a / 1e4})(@{s}) = @{E}\ \text{V}$$
          - title: Divide by the resistance
            text: |
              The emf drives a current around the coil just as a battery would.
              $$I = \frac{@{E}}{@{R}} = @{E / R}\ \text{A}$$
              That is @{1000 * E / R} mA.
        takeaway: Use the slope of the field and the area that the field really fills.
      - id: magnet-through-a-ring
        title: A magnet falling through a ring
        skill: 6
        kind: chain
        prompt: |
          A bar magnet falls, north pole down, through a fixed, horizontal copper ring. Consider a moment when the whole magnet is **below** the ring and still falling. As seen from above, which way is the current in the ring, and which way is the ring's force on the magnet?
        figures:
          - alt: A vertical bar magnet is below a horizontal ring, moving down. Its south pole is on top, nearest the ring.
            diagram: |
              ellipse 0,3.4 1.8 0.45 orange thick
              rect -0.45,1.2 0.45,2.4 "S" fill blue
              rect -0.45,0 0.45,1.2 "N" fill red
              arrow 1.3,1.9 1.3,0.4 "v" mid right
              height 140
        choice:
          right: Clockwise, with an upward force
          wrong:
            - text: Counterclockwise, with an upward force
              why: That describes the approach. The flux is now shrinking instead of growing, so the current has reversed.
            - text: Clockwise, with a downward force
              why: A downward force would speed the magnet up while also heating the ring, creating energy from nothing.
            - text: Counterclockwise, with a downward force
              why: That has the ring opposing the magnet's field and repelling it. The ring opposes the loss of flux, so it attracts.
        steps:
          - title: Find the direction of the flux through the ring
            text: |
              Field lines enter a magnet at its south pole. That pole is just below the ring, so the field through the ring points down.
          - title: Oppose the way that the flux is changing
            text: |
              The magnet is leaving, so the downward flux is shrinking. The ring adds downward field, which takes a clockwise current as seen from above.
          - title: Treat the ring as a magnet
            text: |
              Its field comes out of its lower face, which acts as a north pole. That attracts the magnet's south pole, so the force is upward.
        takeaway: An induced current resists relative motion, repelling a magnet that approaches and attracting one that leaves.
      - id: rod-falling-on-rails
        title: A rod sliding down vertical rails
        skill: 5
        kind: chain
        prompt: |
          A horizontal rod of mass $m$ slides without friction down two long vertical rails a distance $\ell$ apart. A resistance $R$ joins the rails, and all other resistance is negligible. A uniform field $B$ is perpendicular to the plane of the rails. At what rate is energy dissipated once the rod has reached a constant speed?
        figures:
          - alt: Two vertical rails are joined at the top by a resistor R. A horizontal rod across them moves down through a field into the page.
            diagram: |
              line 0,0 0,5 1.3,5
              line 2.7,5 4,5 4,0
              rect 1.3,4.6 2.7,5.4 "R"
              field 0.5,2.7 3.5,4.2 into
              field 0.5,0.2 3.5,1.5 into
              line -0.3,2.1 4.3,2.1 thick blue
              text 4.4,2.1 "m" right
              arrow -0.8,2.1 -0.8,0.7 "v" orange mid left
              dim 0,0 4,0 "ℓ" below
              height 190
        choice:
          right: $m^2g^2R/(B^2\ell^2)$
          wrong:
            - text: $mgR/(B^2\ell^2)$
              why: That is the rod's constant speed. It still has to be multiplied by the weight to give a power.
            - text: $m^2g^2R/(2B^2\ell^2)$
              why: That sends half of gravity's work into kinetic energy, but at constant speed all of it is dissipated.
            - text: $mgR/(B\ell)$
              why: That is the emf. It still has to be multiplied by the current to give a power.
        steps:
          - title: Use the constant speed to find the current
            text: |
              The magnetic force on the induced current opposes the fall, and now balances the weight.
              $$I\ell B = mg \quad\Rightarrow\quad I = \frac{mg}{B\ell}$$
          - title: Find the power in the resistor
            text: |
              The whole current passes through it.
              $$P = I^2R = \frac{m^2g^2R}{B^2\ell^2}$$
          - title: Check against the work done by gravity
            text: |
              The emf $B\ell v$ equals $IR$, so $v = mgR/(B^2\ell^2)$. Gravity supplies energy at the rate $mgv$, which is the same expression.
        takeaway: At terminal speed, an induced current dissipates energy exactly as fast as the driving force supplies it.
      - id: pulling-a-larger-loop
        title: Work to pull a loop out of a field
        skill: 5
        kind: chain
        variants:
          - {n: 2, k: 3}
          - {n: 3, k: 2}
          - {n: 2, k: 5}
        prompt: |
          A square wire loop lies just inside the straight edge of a uniform field, perpendicular to the field and with one side along the edge. Pulling it straight out at a constant speed takes work $W$. A second square, with sides @{n} times as long, is made from the **same kind of wire**. How much work does it take to pull it out in the same way at @{k} times the speed?
        choice:
          show: '$@{it}W$'
          right: {value: n^2 * k}
          wrong:
            - value: n^3 * k
              why: That keeps the resistance the same, but the larger loop has @{n} times as much wire.
            - value: n * k^2
              why: That is the factor for the power. The pull also lasts for a different time.
            - value: n * k
              why: That is the factor for the force. The larger loop also has to be pulled farther.
        verify: heat(L, v) = integrate(P(t) = (0.4 * L * v)^2 / (4 * L * 0.7), 0, L / v); near(answer, heat(n, k) / heat(1, 1))
        steps:
          - title: Scale the induced current
            text: |
              The emf $B\ell v$ is multiplied by @{n * k}. The resistance grows with the length of wire, by @{n}, so the current is multiplied by @{k}.
          - title: Scale the force
            text: |
              At constant speed, the pull balances the force $I\ell B$ on the trailing side. It is multiplied by $@{k} \times @{n} = @{n * k}$.
          - title: Scale the work
            text: |
              The force acts while the loop moves by one side length, which is @{n} times as far.
              $$W' = (@{n * k})(@{n})W = @{n^2 * k}W$$
        takeaway: Magnetic drag grows with speed, so the same change of flux costs more work when it is made faster.
