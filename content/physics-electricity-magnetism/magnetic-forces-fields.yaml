skills:
  - Find the size and direction of the magnetic force on a moving charge
  - Work out a charged particle's circular path in a magnetic field
  - Find the force on a wire and the torque on a coil
  - Use the Biot-Savart law at the center of a loop or arc
  - Apply Ampère's law to long wires and solenoids
  - Find the force between parallel currents
lessons:
  - id: moving-charges
    title: Charges in a Magnetic Field
    cards:
      - title: A sideways force
        text: |
          A magnetic field $\vec B$, measured in teslas (T), pushes on a moving charge at right angles to both its velocity and the field:
          $$\vec F = q\,\vec v \times \vec B$$
          The size is $|q|vB\sin\theta$, so motion along the field feels nothing. Point your right fingers along $\vec v$ and curl them toward $\vec B$. Your thumb gives the force on a **positive** charge. Reverse it for a negative one.

          In figures, crosses point into the screen and dots point out.
        figures:
          - alt: A positive charge moves right in a field into the screen. The force on it is upward.
            diagram: |
              field 3,2 into "B"
              arrow 0,0 3.5,0 "v" green tip
              arrow 0,0 0,2.6 "F" orange tip
              point 0,0 "+q" red left
              height 110
      - title: The path is a circle
        text: |
          A force at right angles to the velocity does no work. It turns the particle without changing its speed. For motion across a uniform field, it supplies the centripetal force, so $|q|vB = mv^2/r$ and
          $$r = \frac{mv}{|q|B}$$
          A particle with $m/q = 2\times10^{-8}$ kg/C, moving at $10^6$ m/s across 0.5 T, has
          $$r = \frac{(2\times10^{-8})(10^6)}{0.5} = 0.04\ \text{m}$$
          Only an electric field can change the speed. Falling from rest through a voltage $V$ gives $\tfrac12mv^2 = |q|V$.
      - title: Cross products by components
        text: |
          With the field along $+z$, the cross product has just two components:
          $$F_x = qv_yB \qquad F_y = -qv_xB$$
          These follow from $\hat y \times \hat z = \hat x$ and $\hat x \times \hat z = -\hat y$. The velocity along $z$ drops out.

          If an electric field is present too, add its force $q\vec E$ as a vector. That force is the same at every speed, while the magnetic force grows with speed.
    problems:
      - id: force-directions
        title: Which way each particle is pushed
        skill: 1
        prompt: |
          A uniform magnetic field points into the screen. Match each moving particle to the direction of the magnetic force on it. Up and down mean toward the top and bottom of the screen.
        figures:
          - alt: Crosses show a uniform magnetic field into the screen.
            diagram: |
              field 0,0 6,2.4 into "B"
              height 90
        match:
          - left: Proton moving up
            right: Force to the left
            why: Fingers pointing up and curling into the screen leave the right thumb pointing left.
          - left: Electron moving left
            right: Force upward
            why: The right-hand rule gives down, and the negative charge reverses it.
          - left: Proton moving left
            right: Force downward
            why: Fingers pointing left and curling into the screen leave the right thumb pointing down.
          - left: Electron moving out of the screen
            right: No force
            why: Its velocity lies along the field lines, so the cross product is zero.
        verify: 'B = [0, 0, -1]; cross([0, 1, 0], B)[1] == -1 and cross([-1, 0, 0], B)[2] == -1 and norm(cross([0, 0, 1], B)) == 0'
        steps:
          - title: Check which particles cut across the field
            text: |
              Moving out of the screen is at 180° to the field, and $\sin(180^\circ) = 0$. That electron feels no force.
          - title: Use the right hand for the positive charges
            text: |
              Curling from the velocity into the screen turns the thumb a quarter turn counterclockwise from the velocity. So up gives left, and left gives down.
          - title: Reverse the result for a negative charge
            text: |
              The electron moving left has the same $\vec v \times \vec B$ as the proton moving left, but the opposite charge. It is pushed up.
        takeaway: Find the cross product with your right hand, and only then apply the sign of the charge.
      - id: force-components
        title: Force on a bead moving in three dimensions
        skill: 1
        variants:
          - {q: 2, v: [3, 5, 4], B: 0.5}
          - {q: 5, v: [6, 2, 7], B: 0.4}
          - {q: 4, v: [2, 7, 3], B: 1.5}
        let:
          Fx: -q * v[2] * B
          Fy: q * v[1] * B
        prompt: |
          A bead with a charge of −@{q} μC has velocity $@{vec(v)}$ m/s. It is in a field of @{B} T that points along $+z$. With right-handed axes, what is the magnetic force on it?
        choice:
          show: '$@{vec(it)}$ μN'
          right: {value: '[Fx, Fy, 0]'}
          wrong:
            - value: '[-Fx, -Fy, 0]'
              why: That is the force on a positive bead. The negative charge reverses it.
            - value: '[Fx, -Fy, 0]'
              why: That misses the minus sign in $\hat x \times \hat z = -\hat y$, and is not perpendicular to the velocity.
            - value: '[0, 0, -q * v[3] * B]'
              why: That uses the velocity along the field, which is the one part that produces no force.
        verify: near(answer[1], -q * cross(v, [0, 0, B])[1]) and near(answer[2], -q * cross(v, [0, 0, B])[2]) and answer[3] == 0
        steps:
          - title: Cross each part of the velocity with the field
            text: |
              The $z$ part is parallel to the field and gives nothing. Since $\hat y \times \hat z = \hat x$ and $\hat x \times \hat z = -\hat y$,
              $$\begin{aligned} \vec v \times \vec B &= \langle v_yB,\ -v_xB,\ 0 \rangle \\ &= @{vec([v[2] * B, -v[1] * B, 0])} \end{aligned}$$
          - title: Multiply by the signed charge
            text: |
              A factor of −@{q} μC flips both components and gives micronewtons.
              $$\vec F = @{vec([Fx, Fy, 0])}\ \mu\text{N}$$
          - title: Check that the force is sideways
            text: |
              Its dot product with the velocity must vanish.
              $$(@{Fx})(@{v[1]}) + (@{Fy})(@{v[2]}) = 0$$
        takeaway: A magnetic force is perpendicular to both the velocity and the field, which gives a quick check.
      - id: proton-orbit
        title: Radius of a proton's path
        skill: 2
        variants:
          - {v: 4.0, B: 0.25}
          - {v: 9.0, B: 1.2}
          - {v: 2.5, B: 0.080}
        let:
          p: 1.67e-27 * v * 1e6
          r: p / (1.6e-19 * B)
        prompt: |
          A proton moves at $@{v}\times10^6$ m/s at right angles to a uniform field of @{B} T. What is the radius of its path? Use $e = 1.60\times10^{-19}$ C and $m = 1.67\times10^{-27}$ kg.
        number:
          answer: 100 * r
          decimals: 1
          unit: cm
          slips:
            - value: 50 * r
              why: That uses $\tfrac12mv^2/r$ as the centripetal force. The one half belongs only to kinetic energy.
            - value: 200 * r
              why: That is the diameter of the circle.
        verify: w = 1.6e-19 * B / 1.67e-27 / 1e6; y = ode(f(t, s) = [s[2], w * s[3], -w * s[2]], 0, [0, 0, v], pi / w); near(y[1] * 50, answer, 1e-4)
        steps:
          - title: Identify the centripetal force
            text: |
              The magnetic force is always at right angles to the velocity, so it holds the proton on a circle.
              $$evB = \frac{mv^2}{r}$$
              Canceling one $v$ leaves $r = mv/(eB)$.
          - title: Find the momentum
            text: |
              The more momentum the proton has, the harder it is to turn.
              $$\begin{aligned} mv &= (1.67\times10^{-27})(@{v}\times10^6) \\ &\approx @{sci(p, 4)}\ \text{kg}\cdot\text{m/s} \end{aligned}$$
          - title: Divide by charge times field
            text: |
              $$\begin{aligned} r &= \frac{@{sci(p, 4)}}{(1.60\times10^{-19})(@{B})} \\ &\approx @{fix(r, 3)}\ \text{m} \end{aligned}$$
              That is @{fix(100 * r, 1)} cm.
        takeaway: The radius of a magnetic orbit measures a particle's momentum per unit charge.
      - id: crossed-fields
        title: An ion in crossed fields
        skill: 1
        kind: chain
        variants:
          - {E: 6.0, B: 0.20, v: 45, key: up}
          - {E: 9.0, B: 0.15, v: 40, key: down}
          - {E: 12, B: 0.24, v: 50, key: straight}
        let:
          M: v * B
        prompt: |
          A positive ion enters the region shown at @{v} km/s. The electric field is @{E} kN/C toward the lower plate, and the magnetic field is @{B} T into the screen. Ignoring gravity, how does its path begin?
        figures:
          - alt: An ion moves right between a positive upper plate and a negative lower plate. A magnetic field between them points into the screen.
            diagram: |
              field 0.3,-1.2 6.7,1.2 into
              line 0,1.6 7,1.6 "+" thick red above
              line 0,-1.6 7,-1.6 "−" thick blue below
              arrow -2.4,0 -0.3,0 "v" green mid above
              point -2.4,0
              height 140
        choice:
          pick: key
          options:
            - id: up
              text: It curves toward the upper plate
              why: That needs the magnetic force to win, but $vB$ is @{fix(M, 1)} kN/C against an electric field of @{E} kN/C.
            - id: down
              text: It curves toward the lower plate
              why: That needs the electric force to win, but $vB$ is @{fix(M, 1)} kN/C against an electric field of @{E} kN/C.
            - id: straight
              text: It continues in a straight line
              why: The forces balance only at the speed $E/B$, which is @{E / B} km/s here.
            - id: into
              text: It curves into the screen
              why: A magnetic force is never along the magnetic field.
        verify: 'F = [0, -E, 0] + cross([v, 0, 0], [0, 0, -B]); answer == (F[2] > 0.01 ? "up" : F[2] < -0.01 ? "down" : "straight")'
        steps:
          - title: Find the direction of each force
            text: |
              The electric force on a positive ion is along the field, downward. With the velocity to the right and the magnetic field into the screen, the right-hand rule gives an upward magnetic force.
          - title: Compare the forces per unit charge
            text: |
              The charge multiplies both, so compare $E$ with $vB$.
              $$vB = @{v * 1000} \times @{B} = @{M * 1000}\ \text{N/C}$$
          - title: Follow the net force
            text: |
              The electric field is @{E * 1000} N/C, so @{key == "up" ? "the magnetic force is the larger, and the ion curves up" : key == "down" ? "the electric force is the larger, and the ion curves down" : "the forces cancel, and the ion goes straight through"}.
        takeaway: Crossed fields pass one speed undeflected, and the magnetic force wins for anything faster.
      - id: isotope-separation
        title: Separating two isotopes
        skill: 2
        kind: chain
        variants:
          - {a: 20, b: 22, V: 2000, B: 0.20}
          - {a: 6, b: 7, V: 1500, B: 0.10}
          - {a: 12, b: 14, V: 3000, B: 0.30}
        let:
          m: a * 1.66e-27
          v: sqrt(2 * 1.6e-19 * V / m)
          r: 1000 * m * v / (1.6e-19 * B)
          s: r * sqrt(b / a)
        prompt: |
          Singly charged ions of mass @{a} u and @{b} u are accelerated from rest through @{V} V. They enter a @{B} T field through one slit, and land on a detector after half a circle. How far apart do they land? Use $1\ \text{u} = 1.66\times10^{-27}$ kg and $e = 1.60\times10^{-19}$ C.
        figures:
          - alt: Ions pass upward through a slit into a field out of the screen. They follow two semicircles of different sizes and land to the right of the slit.
            diagram: |
              line -1.5,0 -0.25,0 thick gray
              line 0.25,0 8,0 "Detector" thick gray below
              arrow 0,-1.4 0,0 green
              arc 2.9,0 2.9 0..180 blue
              arc 3.5,0 3.5 0..180 orange dashed
              field 2.9,1.2 out "B"
              point 5.8,0
              point 7,0
              height 150
        number:
          answer: 2 * (s - r)
          decimals: 1
          tolerance: 2%
          unit: mm
          slips:
            - value: s - r
              why: That is the difference of the radii. Each ion lands a whole diameter from the slit.
            - value: 2 * r * (b / a - 1)
              why: That gives both ions the same speed. They have the same energy, so the heavier one is slower.
        verify: hit(A) = root(f(d) = (1.6e-19 * B * d / 2000)^2 / (2 * A * 1.66e-27) / 1.6e-19 - V, 1, 2000); near(answer, hit(b) - hit(a), 1e-4)
        steps:
          - title: Find the lighter ion's speed from its energy
            text: |
              Its mass is $@{sci(m, 4)}$ kg, and it gains $eV = @{sci(1.6e-19 * V, 2)}$ J.
              $$\begin{aligned} v &= \sqrt{\frac{2(@{sci(1.6e-19 * V, 2)})}{@{sci(m, 4)}}} \\ &\approx @{sci(v, 4)}\ \text{m/s} \end{aligned}$$
          - title: Find the radius of its path
            text: |
              Its momentum $mv$ is $@{sci(m * v, 4)}$ kg·m/s, and $r = mv/(eB)$.
              $$\begin{aligned} r &= \frac{@{sci(m * v, 4)}}{(1.60\times10^{-19})(@{B})} \\ &\approx @{sig(r / 1000, 4)}\ \text{m} \end{aligned}$$
          - title: Scale to the heavier ion
            text: |
              At equal energy, $v$ goes as $1/\sqrt m$, so $mv$ and the radius go as $\sqrt m$.
              $$@{fix(r, 1)}\sqrt{\frac{@{b}}{@{a}}} \approx @{fix(s, 1)}\ \text{mm}$$
          - title: Compare the landing points
            text: |
              Each is a diameter from the slit, and the unrounded radii differ by @{fix(s - r, 2)} mm.
              $$2 \times @{fix(s - r, 2)} \approx @{fix(2 * (s - r), 1)}\ \text{mm}$$
        takeaway: For ions of equal charge accelerated through one voltage, the orbit radius follows the square root of the mass.
  - id: fields-of-currents
    title: The Fields of Currents
    cards:
      - title: Adding up short pieces of current
        text: |
          By the **Biot-Savart law**, a short piece $dl$ of current makes, at a distance $r$ and an angle $\theta$ from its direction,
          $$dB = \frac{\mu_0}{4\pi}\,\frac{I\,dl\sin\theta}{r^2}$$
          where $\mu_0 = 4\pi\times10^{-7}$ T·m/A. A piece aimed straight at the point adds nothing.

          At the center of a circular loop, the pieces total $B = \mu_0I/(2R)$, and an arc gives its fraction of that. Curl your right fingers along the current, and your thumb shows the field: counterclockwise gives out of the screen.
      - title: Ampère's law
        text: |
          Around any closed path, the field along the path times the length adds up to $\mu_0$ times the net current **through** the path:
          $$\oint \vec B \cdot d\vec l = \mu_0I_\text{enc}$$
          A long wire's field circles it, so $B(2\pi r) = \mu_0I_\text{enc}$. At 0.1 m from 5 A,
          $$B = \frac{(2\times10^{-7})(5)}{0.1} = 10^{-5}\ \text{T}$$
          Point your right thumb along the current, and your fingers curl with the field. Currents in opposite directions count with opposite signs.
        figures:
          - alt: A current out of the screen is circled counterclockwise by its magnetic field.
            diagram: |
              field 0,0 out "I"
              arc 0,0 2.6 20..370 "B" arrow blue
              height 110
      - title: Inside a solenoid
        text: |
          A long, tightly wound coil has a uniform field inside and almost none outside. A rectangular path with one side of length $l$ inside it encloses $nl$ turns, where $n$ is the number of turns **per meter**. Ampère's law gives $Bl = \mu_0nlI$, so
          $$B = \mu_0nI$$
          The coil's radius does not matter. With 1000 turns per meter and 2 A, the field is about 2.5 mT.
    problems:
      - id: solenoid-current
        title: Current for a solenoid
        skill: 5
        variants:
          - {N: 800, L: 40, D: 3.0, B: 6.0}
          - {N: 1500, L: 60, D: 4.0, B: 12}
          - {N: 450, L: 25, D: 2.0, B: 3.5}
        let:
          n: N / (L / 100)
          I: B / 1000 / (4e-7 * pi * n)
        prompt: |
          An air-filled solenoid has @{N} turns, and is @{L} cm long and @{D} cm in diameter. Treating it as very long, what current gives @{B} mT inside? Use $\mu_0 = 4\pi\times10^{-7}$ T·m/A.
        number:
          answer: I
          decimals: 2
          unit: A
          slips:
            - value: I * 100 / L
              why: That uses the total number of turns. The field depends on the turns per meter.
            - value: I * D / L
              why: That uses the formula for a flat coil, as if all the turns were at the center.
        verify: R = D / 200; near(B / 1000, 2 * 4e-7 * pi * answer * N / (L / 100) * integrate(f(z) = R^2 / 2 / (R^2 + z^2)^1.5, 0, 5), 1e-3)
        steps:
          - title: Find how tightly the coil is wound
            text: |
              A path along the inside encloses only the turns in its own length, so the turns per meter matter and the diameter does not.
              $$n = \frac{@{N}}{@{L / 100}} = @{n}$$
          - title: Find the field made by one ampere
            text: |
              From $B = \mu_0nI$, each ampere gives
              $$(4\pi\times10^{-7})(@{n}) \approx @{sig(4e-7 * pi * n, 4)}\ \text{T}$$
          - title: Scale up to the field wanted
            text: |
              The field is proportional to the current. With both fields in mT,
              $$I = \frac{@{B}}{@{sig(4e-4 * pi * n, 4)}} \approx @{fix(I, 2)}\ \text{A}$$
        takeaway: A long solenoid's field depends on its turns per meter and its current, and not on its width.
      - id: loop-field-derivation
        title: Deriving the field at a loop's center
        skill: 4
        prompt: |
          A circular loop of radius $R$ carries a current $I$. Order the lines that lead from the Biot-Savart law to the field at its center.
        order:
          - text: $dB = \frac{\mu_0I\,dl}{4\pi R^2}$
            why: This is the law for one piece, which is a distance $R$ from the center and at right angles to the radius.
          - text: $B = \int \frac{\mu_0I\,dl}{4\pi R^2}$
            why: Every piece's field points the same way, so the sizes just found can be added.
          - text: $B = \frac{\mu_0I}{4\pi R^2}\int dl$
            why: The current and the distance are the same for all pieces, so they come out of the integral.
          - text: $B = \frac{\mu_0I}{4\pi R^2}(2\pi R)$
            why: The integral that remains is the length of the loop.
          - text: $B = \frac{\mu_0I}{2R}$
            why: This cancels the circumference against the denominator.
        steps:
          - title: Describe one short piece of the loop
            text: |
              It runs at right angles to the radius, so $\sin\theta = 1$, and its distance from the center is $R$.
          - title: Add the pieces
            text: |
              All their fields point along the axis in the same direction, so no components are needed. Only $dl$ is left inside the integral.
              $$B = \frac{\mu_0I}{4\pi R^2}\int dl$$
          - title: Put in the length of the wire
            text: |
              The pieces add up to the circumference.
              $$B = \frac{\mu_0I(2\pi R)}{4\pi R^2} = \frac{\mu_0I}{2R}$$
        takeaway: At the center of a circle, the Biot-Savart integral reduces to the length of the wire.
      - id: inside-thick-wire
        title: Field inside a thick conductor
        skill: 5
        kind: chain
        variants:
          - {I: 200, R: 5.0, r: 2.0}
          - {I: 480, R: 8.0, r: 6.0}
          - {I: 90, R: 3.0, r: 1.0}
        let:
          J: I * (r / R)^2
          B: 0.2 * J / r
        prompt: |
          A long copper rod of radius @{R} mm carries @{I} A, spread evenly over its cross section. What is the magnetic field @{r} mm from its axis? Use $\mu_0 = 4\pi\times10^{-7}$ T·m/A.
        choice:
          show: '@{fix(it, 1)} mT'
          right: {value: B}
          wrong:
            - value: 0.2 * I / r
              why: That uses the whole current, but only part of it passes through a circle of radius @{r} mm.
            - value: 0.2 * I / R
              why: That scales the enclosed current with the radius. It goes with the area.
            - value: '0'
              why: It is the electrostatic field that vanishes inside a conductor. A steady current makes a magnetic field there.
        verify: near(answer * 2 * pi * r, 0.4 * pi * integrate(f(s) = I / (pi * R^2) * 2 * pi * s, 0, r))
        steps:
          - title: Choose a path that follows the field
            text: |
              Take a circle of radius @{r} mm around the axis. By symmetry the field runs along it with one size, so Ampère's law reads $B(2\pi r) = \mu_0I_\text{enc}$.
          - title: Find the current through that circle
            text: |
              Its share of the current is its share of the area.
              $$I_\text{enc} = @{I}\left(\frac{@{r}}{@{R}}\right)^2 = @{J}\ \text{A}$$
          - title: Solve for the field
            text: |
              The constant $\mu_0/(2\pi)$ is $2\times10^{-7}$.
              $$B = \frac{(2\times10^{-7})(@{J})}{@{r / 1000}} = @{B / 1000}\ \text{T}$$
              That is @{fix(B, 1)} mT.
        takeaway: In Ampère's law, only the current that passes through your path counts.
      - id: wire-in-tube
        title: Current in the tube around a wire
        skill: 5
        kind: chain
        variants:
          - {a: 2.0, P: 600, b: 8.0, Q: 100}
          - {a: 1.5, P: 400, b: 10, Q: 80}
          - {a: 3.0, P: 800, b: 12, Q: 50}
        let:
          I: P * a / 200
          N: Q * b / 200
        prompt: |
          A long wire runs along the axis of a thin metal tube of radius 5 mm, and each carries a steady current. At @{a} mm from the axis, the field is @{P} μT counterclockwise. At @{b} mm, it is @{Q} μT **clockwise**. What is the size of the tube's current? Use $\mu_0 = 4\pi\times10^{-7}$ T·m/A.
        figures:
          - alt: End view of a wire inside a tube. The field circles counterclockwise inside the tube and clockwise outside it.
            diagram: |
              circle 0,0 2.3 thick gray
              point 0,0
              arc 0,0 1.2 20..360 arrow blue
              curve 3.4<340 3.4<310 3.4<280 3.4<250 3.4<220 3.4<190 3.4<160 3.4<130 3.4<100 3.4<70 3.4<40 3.4<15 arrow blue
              line 2.3,0 4.2,0 thin gray
              text 4.2,0 "Tube" right
              height 150
        number:
          answer: I + N
          decimals: 1
          unit: A
          slips:
            - value: N
              why: That is the net current of wire and tube together, since the outer circle encloses both.
            - value: abs(I - N)
              why: That treats both fields as circling the same way. The reversal means that the net current opposes the wire's.
            - value: I
              why: That is the wire's current. An equal return current in the tube would leave no field outside.
        verify: near(P * a / b - 200 * answer / b, -Q)
        steps:
          - title: Apply Ampère's law inside the tube
            text: |
              A circle there encloses only the wire. Rearranging $B = (2\times10^{-7})I/r$ gives
              $$I_w = \frac{(@{P}\times10^{-6})(@{a / 1000})}{2\times10^{-7}} = @{I}\ \text{A}$$
          - title: Apply it outside the tube
            text: |
              This circle encloses both currents. The field has reversed, so their total is opposite to the wire's current.
              $$-\frac{(@{Q}\times10^{-6})(@{b / 1000})}{2\times10^{-7}} = @{-N}\ \text{A}$$
          - title: Remove the wire's part of the total
            text: |
              $$I_t = @{-N} - @{I} = @{-N - I}\ \text{A}$$
              The tube carries @{I + N} A, against the current in the wire.
        takeaway: The field on a circle around symmetric currents measures the signed total that passes through it.
      - id: two-semicircles
        title: A loop made of two semicircles
        skill: 4
        kind: chain
        variants:
          - {I: 6.0, a: 2.0, b: 5.0}
          - {I: 9.0, a: 4.0, b: 7.0}
          - {I: 4.0, a: 3.0, b: 8.0}
        let:
          P: 10 * pi * I / a
          Q: 10 * pi * I / b
        prompt: |
          The loop shown has semicircles of radii @{a} cm and @{b} cm, both centered on C. It carries @{I} A in the direction of the arrows. What is the magnetic field at C? Use $\mu_0 = 4\pi\times10^{-7}$ T·m/A.
        figures:
          - alt: Two semicircles above C are joined by straight pieces that lie along a line through C. The current is counterclockwise on the larger one and clockwise on the smaller.
            diagram: |
              arc 0,0 @{b} 0..180 "I" midarrow orange
              arc 0,0 @{a} 0..180 orange
              line @{-b},0 @{-a},0 midarrow orange
              line @{a},0 @{b},0 midarrow orange
              point 0,0 "C" below
              height 140
        choice:
          show: '@{fix(abs(it), 0)} μT @{it > 0 ? "out of" : "into"} the screen'
          right: {value: Q - P}
          wrong:
            - value: P - Q
              why: That takes the direction from the larger arc. The nearer arc makes the stronger field.
            - value: P + Q
              why: That has both arcs circle C counterclockwise. The current returns clockwise along the smaller one.
            - value: 2 * (Q - P)
              why: That counts each arc as a full circle.
        verify: 'piece(R, u) = cross([-R * sin(u), R * cos(u), 0], [-R * cos(u), -R * sin(u), 0])[3] / R^3; near(answer, 0.1 * I * integrate(f(u) = piece(b / 100, u) - piece(a / 100, u), 0, pi))'
        steps:
          - title: See which parts of the wire contribute
            text: |
              The straight pieces point directly toward or away from C, so they add nothing. Each arc gives half of a full loop's field, $\mu_0I/(4R)$.
          - title: Find the size of each arc's field
            text: |
              In microteslas, $\mu_0/4$ is $0.1\pi$.
              $$\frac{0.1\pi(@{I})}{@{a / 100}} \approx @{fix(P, 1)}\ \mu\text{T}$$
              $$\frac{0.1\pi(@{I})}{@{b / 100}} \approx @{fix(Q, 1)}\ \mu\text{T}$$
          - title: Combine them with their directions
            text: |
              The small arc runs clockwise, so its field is into the screen. The large arc's weaker field is out of it.
              $$@{fix(P, 1)} - @{fix(Q, 1)} \approx @{fix(P - Q, 0)}\ \mu\text{T}$$
              The net field points into the screen.
        takeaway: Split a loop into arcs and radial pieces, and add the arcs' fields with their signs.
  - id: forces-on-currents
    title: Forces on Wires and Coils
    cards:
      - title: A current feels the field
        text: |
          The forces on a wire's moving charges add up to
          $$\vec F = I\,\vec L \times \vec B$$
          where $\vec L$ runs along the current. The size is $ILB\sin\theta$, and the right-hand rule gives the direction. A 0.2 m wire carrying 3 A at right angles to 0.5 T feels
          $$F = 3(0.2)(0.5) = 0.3\ \text{N}$$
          For a bent wire in a uniform field, the pieces add as vectors, so $\vec L$ is simply the straight line from its start to its end.
      - title: A coil feels a torque
        text: |
          A closed loop in a **uniform** field feels no net force, but it does feel a torque. For $N$ turns of area $A$,
          $$\tau = NIAB\sin\theta$$
          Here $\theta$ is the angle between the field and the **normal** to the loop. The torque is greatest when the field lies in the loop's plane, and zero when the field passes squarely through it. This is the torque that turns a motor.
      - title: Parallel currents attract
        text: |
          Each of two long parallel wires sits in the other's field, $\mu_0I/(2\pi d)$. The force on a length $L$ is
          $$F = \frac{\mu_0I_1I_2L}{2\pi d}$$
          Currents in the **same** direction attract, and opposite currents repel. The two forces are equal even if the currents are not.

          Two 10 A currents 0.01 m apart exert, on each meter,
          $$\frac{(2\times10^{-7})(10)(10)}{0.01} = 0.002\ \text{N}$$
        figures:
          - alt: Two parallel wires carry current upward. The force on each points toward the other.
            diagram: |
              arrow 0,0 0,3 "I_1" orange tip
              arrow 5,0 5,3 "I_2" orange tip
              arrow 0,1.3 1.6,1.3 "F" green mid above
              arrow 5,1.3 3.4,1.3 "F" green mid above
              height 110
    problems:
      - id: jumper-cables
        title: Force between jumper cables
        skill: 6
        variants:
          - {I: 200, L: 2.5, d: 2.0}
          - {I: 150, L: 2.0, d: 1.5}
          - {I: 300, L: 3.0, d: 3.0}
        let:
          B: 2e-7 * I / (d / 100)
          F: I * L * B
        prompt: |
          Two straight, parallel cables are @{L} m long, with their centers @{d} cm apart. One carries @{I} A from a battery to a starter motor, and the other carries it back. What force does each exert on the other? Use $\mu_0 = 4\pi\times10^{-7}$ T·m/A.
        choice:
          show: '@{it > 0 ? "A repulsion" : "An attraction"} of @{fix(abs(it), 1)} N'
          right: {value: F}
          wrong:
            - value: -F
              why: Opposites attract for charges, but opposite currents repel.
            - value: 2 * F
              why: That uses the fields of both cables. A cable feels only the other one's field.
            - value: -F / L
              why: That is the force on just one meter, with the direction for currents that run the same way.
        verify: By = 2e-7 * I / (d / 100) * integrate(f(u) = (1 + u^2)^(-1.5), 0, Infinity); near(answer, cross([0, 0, -I * L], [0, By, 0])[1], 1e-4)
        steps:
          - title: Find one cable's field at the other
            text: |
              The cables are long compared with their spacing, so use $\mu_0I/(2\pi d)$.
              $$B = \frac{(2\times10^{-7})(@{I})}{@{d / 100}} = @{B}\ \text{T}$$
          - title: Find the force on the cable in that field
            text: |
              The field circles one cable, so it meets the other at right angles.
              $$F = @{I}(@{L})(@{B}) = @{fix(F, 1)}\ \text{N}$$
          - title: Compare the directions of the currents
            text: |
              One goes out and the other comes back. For opposite currents, $I\vec L \times \vec B$ points away from the other cable, so they repel.
        takeaway: The outgoing and returning wires of a circuit push each other apart.
      - id: coil-torque
        title: Torque on a motor coil
        skill: 3
        variants:
          - {N: 80, a: 5, b: 8, I: 2.5, B: 0.40, th: 30}
          - {N: 120, a: 4, b: 6, I: 3.0, B: 0.50, th: 65}
          - {N: 50, a: 6, b: 10, I: 4.0, B: 0.35, th: 20}
        let:
          A: a * b / 1e4
          M: N * I * A * B
        prompt: |
          A rectangular coil of @{N} turns measures @{a} cm by @{b} cm and carries @{I} A. A uniform field of @{B} T makes an angle of @{th}° with the **plane** of the coil. What is the size of the torque on it?
        number:
          answer: M * cosd(th)
          decimals: 3
          unit: N·m
          slips:
            - value: M * sind(th)
              why: That takes the sine of the angle to the plane. The formula needs the angle to the normal.
            - value: M * cosd(th) / 2
              why: That counts the force on one side of the coil. The opposite side turns it the same way.
        verify: arm = a / 200 * [cosd(th), sind(th), 0]; F = N * I * cross([0, 0, b / 100], [B, 0, 0]); near(answer, norm(cross(arm, F) + cross(-arm, -F)))
        steps:
          - title: Find the angle that the torque formula needs
            text: |
              The normal is at right angles to the plane, so it is $90^\circ - @{th}^\circ = @{90 - th}^\circ$ from the field.
          - title: Find the coil's magnetic moment
            text: |
              Each turn encloses @{A} m² and carries the full current.
              $$NIA = @{N}(@{I})(@{A}) = @{N * I * A}$$
              Its unit is A·m².
          - title: Apply the field at that angle
            text: |
              The torque tries to swing the normal into line with the field.
              $$\begin{aligned} \tau &= @{N * I * A}(@{B})\sin(@{90 - th}^\circ) \\ &\approx @{fix(M * cosd(th), 3)}\ \text{N}\cdot\text{m} \end{aligned}$$
        takeaway: A coil feels the most torque when the field lies in its plane.
      - id: three-parallel-wires
        title: Force on the outer wire of three
        skill: 6
        kind: chain
        variants:
          - {A: 30, B: 20, C: 50, a: 4, b: 2}
          - {A: 80, B: 15, C: 40, a: 2, b: 3}
          - {A: 40, B: 45, C: 20, a: 5, b: 3}
        let:
          P: 20 * A * C / (a + b)
          Q: 20 * B * C / b
        prompt: |
          Three long, parallel wires lie in one plane. What is the net magnetic force on each meter of the **right-hand** wire? Take right as positive, and use $\mu_0 = 4\pi\times10^{-7}$ T·m/A.
        figures:
          - alt: From left to right, the wires carry @{A} A up, @{B} A down and @{C} A up. The gaps are @{a} cm and @{b} cm.
            diagram: |
              arrow 0,0 0,2.6 orange
              arrow @{a},2.6 @{a},0 blue
              arrow @{a + b},0 @{a + b},2.6 orange
              text 0,2.6 "@{A} A" above
              text @{a},2.6 "@{B} A" above
              text @{a + b},2.6 "@{C} A" above
              dim 0,0 @{a},0 "@{a} cm" below
              dim @{a},0 @{a + b},0 "@{b} cm" below
              height 160
        number:
          answer: (Q - P) / 1000
          decimals: 1
          unit: mN
          slips:
            - value: (P - Q) / 1000
              why: That has like currents repel, as like charges do. Currents in the same direction attract.
            - value: (P + Q) / 1000
              why: That adds the sizes, but one neighbor attracts while the other repels.
            - value: Q / 1000
              why: That counts only the middle wire, which does not shield the right-hand wire from the left one.
        verify: Bz = -2e-7 * (A / ((a + b) / 100) - B / (b / 100)); near(answer / 1000, cross([0, C, 0], [0, 0, Bz])[1])
        steps:
          - title: Decide the direction of each force
            text: |
              The middle current is opposite to the right-hand one, so it pushes that wire to the right. The left current runs the same way and pulls it to the left.
          - title: Find each force on one meter
            text: |
              Use $\mu_0I_1I_2/(2\pi d)$. With $d$ in cm and the force in mN, the constant is 0.02. The left wire is @{a + b} cm away.
              $$\frac{0.02(@{B})(@{C})}{@{b}} = @{Q / 1000}\ \text{mN}$$
              $$\frac{0.02(@{A})(@{C})}{@{a + b}} = @{P / 1000}\ \text{mN}$$
          - title: Add them with signs
            text: |
              The push is positive and the pull is negative.
              $$@{Q / 1000} - @{P / 1000} = @{fix((Q - P) / 1000, 1)}\ \text{mN}$$
        takeaway: Each pair of wires interacts across its own distance, whatever lies between them.
      - id: rod-held-on-ramp
        title: Holding a rod on a slope
        skill: 3
        kind: chain
        variants:
          - {m: 60, L: 0.25, B: 0.40, th: 30}
          - {m: 90, L: 0.30, B: 0.50, th: 35}
          - {m: 40, L: 0.20, B: 0.60, th: 25}
        let:
          W: m * 0.0098
          I: W * tand(th) / (L * B)
        prompt: |
          A rod of mass @{m} g lies horizontally across two frictionless rails @{L} m apart, which slope at @{th}°. A uniform field of @{B} T points **vertically** up. What current through the rod, from rail to rail, keeps it at rest? Use $g = 9.8\ \text{m/s}^2$.
        figures:
          - alt: Side view of a slope of @{th} degrees, with the rod seen end-on. The magnetic field points straight up.
            diagram: |
              polygon 0,0 7*cos(@{th}deg),0 7<@{th} gray
              angle 5,0 0,0 7<@{th} "@{th}°"
              point G 4.4<@{th} hidden
              circle G+0.35<@{th + 90} 0.35 fill orange
              text G+0.7<@{th + 90} "Rod" above
              arrow 0.3,1.6 0.3,3.8 "B" blue tip
              height 150
        number:
          answer: I
          decimals: 2
          unit: A
          slips:
            - value: I * cosd(th)
              why: That points the magnetic force along the slope. It is perpendicular to the vertical field, so it is horizontal.
            - value: W / (L * B)
              why: That balances the whole weight, although the rails support the rod too.
        verify: F = answer * cross([0, 0, -L], [0, B, 0]); near(dot(F, [cosd(th), sind(th), 0]), m / 1000 * 9.8 * sind(th))
        steps:
          - title: Find the direction of the magnetic force
            text: |
              It is perpendicular to both the rod and the vertical field, so it is horizontal. The rod is at right angles to the field, so its size is $ILB$.
          - title: Balance the components along the slope
            text: |
              The normal force has no part in this direction.
              $$ILB\cos\theta = mg\sin\theta$$
              Dividing by the cosine gives $ILB = mg\tan\theta$.
          - title: Solve for the current
            text: |
              The weight is $@{m / 1000} \times 9.8 = @{W}$ N.
              $$I = \frac{@{W}\tan(@{th}^\circ)}{@{L} \times @{B}} \approx @{fix(I, 2)}\ \text{A}$$
        takeaway: The field and the current fix the direction of a magnetic force, whatever the surface beneath it.
      - id: loop-beside-wire
        title: A loop beside a long wire
        skill: 6
        kind: chain
        variants:
          - {I: 50, J: 8, L: 15, a: 2, w: 6}
          - {I: 80, J: 5, L: 18, a: 3, w: 6}
          - {I: 60, J: 10, L: 20, a: 4, w: 6}
        let:
          c: 0.2 * I * J * L
          P: c / a
          Q: c / (a + w)
        prompt: |
          A rectangular loop lies in the same plane as a long, straight wire. What is the net magnetic force on the loop? Use $\mu_0 = 4\pi\times10^{-7}$ T·m/A.
        figures:
          - alt: A wire carries @{I} A to the right. Above it is a loop @{L} cm long and @{w} cm wide, whose near side is @{a} cm away and carries @{J} A to the right.
            diagram: |
              line -3,0 @{L + 3},0 "@{I} A" arrow orange below
              line 0,@{a} @{L},@{a} "@{J} A" midarrow blue above
              line @{L},@{a} @{L},@{a + w} midarrow blue
              line @{L},@{a + w} 0,@{a + w} midarrow blue
              line 0,@{a + w} 0,@{a} midarrow blue
              dim 0,0 0,@{a} "@{a} cm" left offset=36
              dim @{L},@{a} @{L},@{a + w} "@{w} cm" right
              dim 0,@{a + w} @{L},@{a + w} "@{L} cm" above
        choice:
          show: '@{commas(abs(it))} μN @{it > 0 ? "toward" : "away from"} the wire'
          right: {value: P - Q}
          wrong:
            - value: Q - P
              why: That has the near side repelled. Its current runs the same way as the wire's, so it is attracted.
            - value: P + Q
              why: That has both long sides attracted, but the current in the far side runs the opposite way.
            - value: '0'
              text: Zero, as the loop is closed
              why: The forces on a closed loop are sure to cancel only in a uniform field. The wire's field weakens with distance.
        verify: flux(y) = integrate(f(s) = 0.2 * I * L / 100 / s, y, y + w); near(answer, -100 * J * slope(g(y) = flux(y), a), 1e-3)
        steps:
          - title: Look for sides whose forces cancel
            text: |
              The two short sides pass through the same range of field with opposite currents. Their forces are equal and opposite.
          - title: Find the force on each long side
            text: |
              Use $\mu_0I_1I_2L/(2\pi d)$, at @{a} cm and @{a + w} cm. Only the ratio $L/d$ matters, and in μN the constant is 0.2.
              $$\frac{0.2(@{I})(@{J})(@{L})}{@{a}} = @{P}\ \mu\text{N}$$
              $$\frac{0.2(@{I})(@{J})(@{L})}{@{a + w}} = @{Q}\ \mu\text{N}$$
          - title: Combine attraction and repulsion
            text: |
              The near side runs with the wire's current and is attracted. The far side is repelled, but more weakly.
              $$@{P} - @{Q} = @{P - Q}\ \mu\text{N}$$
              The loop is pulled toward the wire.
        takeaway: A current loop can feel a net force only where the field is not uniform.
