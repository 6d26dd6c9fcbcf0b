skills:
  - Find the emf induced by a changing magnetic flux
  - Use Lenz's law to find which way an induced current flows
  - Find the emf of a moving rod, and the force that results
  - Relate an inductor's emf to its changing current
  - Find the energy that an inductor stores
  - Follow the current through time in an RL circuit
lessons:
  - id: faraday-and-lenz
    title: Faraday's and Lenz's Laws
    cards:
      - title: Changing flux makes an emf
        text: |
          The magnetic flux through a flat loop is $\Phi = BA\cos\theta$, in webers (Wb), with $\theta$ measured from the loop's normal. In a coil of $N$ turns, any change in that flux induces an emf of size
          $$|\mathcal E| = N\left|\frac{d\Phi}{dt}\right|$$
          Only the **rate of change** matters. A huge but steady flux induces nothing.

          If the flux through each of 50 turns falls from 0.008 Wb to 0.002 Wb in 0.1 s,
          $$|\mathcal E| = 50 \times \frac{0.006}{0.1} = 3\ \text{V}$$
          In a closed circuit, this drives a current $\mathcal E/R$.
      - title: The current opposes the change
        text: |
          **Lenz's law** gives the direction. Ask which way the flux points, and whether it is growing or shrinking. The induced current makes its own field **against** a growing flux, and **along** a shrinking one. Any force on it resists the motion that caused the change.

          A counterclockwise current makes a field toward you inside its loop. A straight wire's field curls like your right fingers, with your thumb along the current. A magnet's field leaves its north pole.
        figures:
          - alt: A field into the screen is growing, and the induced current around it runs counterclockwise.
            diagram: |
              field -1.3,-1.3 1.3,1.3 into
              arc 0,0 2.4 20..370 "I" arrow orange
              text 3,0 "B growing" right
              height 120
    problems:
      - id: coil-in-rising-field
        title: Emf of a coil in a rising field
        skill: 1
        variants:
          - {N: 200, r: 5.0, A: 0.10, B: 0.50, t: 0.25}
          - {N: 150, r: 4.0, A: 0.30, B: 0.80, t: 0.10}
          - {N: 500, r: 3.0, A: 0.20, B: 0.90, t: 0.60}
        let:
          S: pi * (r / 100)^2
          D: S * (B - A)
        prompt: |
          A flat coil has @{N} turns of radius @{r} cm. A uniform field along its axis rises steadily from @{A} T to @{B} T in @{t} s. What is the size of the induced emf?
        number:
          answer: N * D / t
          decimals: 2
          unit: V
          slips:
            - value: N * S * B / t
              why: That uses the final field in place of the change in field.
            - value: N * D
              why: That is the total change in flux for all the turns. The emf is that change per second.
        verify: near(ode(f(s, y) = answer / N / (pi * r^2 * 1e-4), 0, A, t), B)
        steps:
          - title: Find the area that the field passes through
            text: |
              The field is along the axis, so it crosses each turn squarely.
              $$A = \pi(@{r / 100})^2 \approx @{sig(S, 4)}\ \text{m}^2$$
          - title: Find the change in flux through one turn
            text: |
              The area is fixed, and the field rises by @{B - A} T.
              $$@{B - A} \times @{sig(S, 4)} \approx @{sig(D, 4)}\ \text{Wb}$$
          - title: Take the rate and count the turns
            text: |
              The turns are in series, so their emfs add.
              $$|\mathcal E| = @{N} \times \frac{@{sig(D, 4)}}{@{t}} \approx @{fix(N * D / t, 2)}\ \text{V}$$
        takeaway: An induced emf depends on how fast the flux changes, not on how large it is.
      - id: rank-emf-from-flux
        title: Ranking emfs from a flux graph
        skill: 1
        prompt: |
          The graph shows the magnetic flux through a loop. Order the four stages by the **size** of the induced emf, smallest first.
        figures:
          - alt: In P the flux rises from 0 to 6 mWb in 2 s. In Q it stays at 6 for 2 s. In R it falls to minus 4 in 2 s. In S it returns to 0 in 4 s.
            plot: |
              x 0..10 "t (s)" step=2
              y -6..8 "Φ (mWb)" step=2
              line 0,0 2,6 4,6 6,-4 10,0
              text 0.7,4.2 "P"
              text 3,7.1 "Q"
              text 5.2,3 "R"
              text 8.5,-3.2 "S"
        order:
          - text: Stage Q
            why: The flux is at its greatest, but it is not changing, so there is no emf.
          - text: Stage S
            why: It has the gentlest slope of the three stages in which the flux changes.
          - text: Stage P
            why: Its flux changes three times as fast as in S.
          - text: Stage R
            why: It is the steepest. Passing through zero flux does not interrupt the emf.
        steps:
          - title: Decide which feature of the graph gives the emf
            text: |
              Faraday's law uses the slope. Stage Q is level, so it induces nothing.
          - title: Find the size of each other slope
            text: |
              Milliwebers per second are millivolts. In R the flux goes from +6 to −4, a change of 10.
              $$\begin{aligned} \mathcal E_P &= 6/2 = 3\ \text{mV} \\ \mathcal E_R &= 10/2 = 5\ \text{mV} \\ \mathcal E_S &= 4/4 = 1\ \text{mV} \end{aligned}$$
          - title: Rank without regard to direction
            text: |
              A falling flux reverses the emf but does not make it smaller. Q, S, P and R have 0, 1, 3 and 5 mV.
        takeaway: The emf is largest where a flux graph is steepest, even if the flux there is zero.
      - id: loop-above-wire
        title: Induced current beside a wire
        skill: 2
        kind: chain
        variants:
          - {act: 'The current in the wire is increasing.', dI: 0.1, dy: 0, because: 'A larger current makes a stronger field, so the outward flux grows.', key: cw}
          - {act: 'The current is steady, and the loop is moving away from the wire.', dI: 0, dy: 0.1, because: 'The field is weaker farther from the wire, so the outward flux shrinks.', key: ccw}
          - {act: 'The current is steady, and the loop is sliding parallel to the wire.', dI: 0, dy: 0, because: 'Every part of the loop stays at the same distance from the wire, so the flux is constant.', key: steady}
        prompt: |
          A copper loop lies in the same plane as a very long wire, as shown. @{act} What current is induced in the loop?
        figures:
          - alt: A horizontal wire carries current to the right. A rectangular loop lies above it.
            diagram: |
              line 0,0 8,0 "I" arrow orange below
              rect 2.4,0.8 5.6,2.8 blue
              height 120
        choice:
          pick: key
          options:
            - id: cw
              text: A clockwise current
              why: That would oppose a growing flux out of the screen, and this flux is not growing.
            - id: ccw
              text: A counterclockwise current
              why: That would prop up a shrinking flux out of the screen, and this flux is not shrinking.
            - id: steady
              text: None, as the flux is constant
              why: The flux depends on the wire's current and on the loop's distance, and one of those is changing.
            - id: zero
              text: None, as the net flux is zero
              why: The whole loop is on one side of the wire, where the field points the same way throughout.
        verify: 'F(c, y) = c * integrate(f(s) = 1 / s, y, y + 2); ch = F(1 + dI, 1 + dy) - F(1, 1); answer == (ch > 1e-6 ? "cw" : ch < -1e-6 ? "ccw" : "steady")'
        steps:
          - title: Find the direction of the wire's field in the loop
            text: |
              With your right thumb along the current, your fingers come out of the screen above the wire.
          - title: Ask whether that flux is changing
            text: |
              @{because}
          - title: Let the loop resist any change
            text: |
              @{key == "cw" ? "To fight the growth, the loop makes a field into the screen. That takes a clockwise current." : key == "ccw" ? "To make up for the loss, the loop makes its own field out of the screen. That takes a counterclockwise current." : "With no change to resist, there is no emf and no current, even though the loop is moving."}
        takeaway: An induced current opposes the change in flux, which is not always the same as opposing the field.
      - id: magnet-through-ring
        title: A magnet falling through a ring
        skill: 2
        kind: chain
        prompt: |
          A bar magnet falls, north pole down, through a fixed horizontal copper ring. Which way is the ring's magnetic force on the magnet as it approaches from above, and then as it moves away below?
        figures:
          - alt: A vertical bar magnet with its north pole at the bottom falls toward a horizontal ring.
            diagram: |
              rect -0.5,1.5 0.5,2.6 "N" fill red
              rect -0.5,2.6 0.5,3.7 "S" fill blue
              arrow 1.4,3.3 1.4,1.8 "v" green mid right
              ellipse 0,0 2 0.55 orange thick
              height 140
        choice:
          right: Upward, then upward again
          wrong:
            - text: Upward, then downward
              why: That keeps the ring repelling. Once the flux is shrinking, the current reverses and the ring attracts.
            - text: Downward, then upward
              why: That is how iron would act. Copper responds only to changing flux, and resists the approach.
            - text: Downward, then downward again
              why: The magnet would gain extra speed while also heating the ring, which would create energy.
        steps:
          - title: Follow the flux during the approach
            text: |
              The field from the north pole points down through the ring and is growing. The ring makes an upward field, so its top acts as a north pole and repels the magnet upward.
          - title: Follow the flux during the departure
            text: |
              The field still points down through the ring, but now it is shrinking. The current reverses, so the ring's underside acts as a north pole. That attracts the magnet's trailing south pole upward.
          - title: Check with energy
            text: |
              The current heats the ring in both stages. That energy comes from the magnet's motion, so the force must be a brake both times.
        takeaway: Induced currents resist relative motion, whether it is an approach or a retreat.
      - id: flip-coil
        title: Measuring a field with a flipped coil
        skill: 1
        kind: chain
        variants:
          - {N: 50, A: 4.0, R: 20, q: 0.90}
          - {N: 120, A: 2.5, R: 30, q: 1.6}
          - {N: 80, A: 5.0, R: 16, q: 1.4}
        let:
          B: q * R * 10 / (2 * N * A)
        prompt: |
          A coil of @{N} turns, each of area @{A} cm², faces a uniform field squarely. It is flipped through 180°, and a meter shows that @{q} mC flows around its circuit, whose total resistance is @{R} Ω. How strong is the field?
        number:
          answer: B
          decimals: 2
          unit: T
          slips:
            - value: 2 * B
              why: That takes the change in flux as $BA$, which is for a quarter turn. A half turn reverses the flux.
            - value: B * N
              why: That counts one turn. All @{N} contribute to the emf.
        verify: near(integrate(f(t) = N * answer * A * 1e-4 * 5 * sin(5 * t) / R, 0, pi / 5), q / 1000)
        steps:
          - title: Link the charge to the flux
            text: |
              In a short time $dt$, the charge that flows is $(\mathcal E/R)\,dt = N\,d\Phi/R$. The time cancels, so the speed of the flip does not matter.
              $$q = \frac{N\,|\Delta\Phi|}{R}$$
          - title: Find the change in flux through one turn
            text: |
              Multiply the charge by $R/N$.
              $$\frac{@{q / 1000} \times @{R}}{@{N}} = @{sci(q * R / N / 1000, 2)}\ \text{Wb}$$
          - title: Relate that change to the field
            text: |
              The flux goes from $+BA$ to $-BA$, so it changes by $2BA$.
              $$B = \frac{@{sci(q * R / N / 1000, 2)}}{2(@{A}\times10^{-4})} = @{fix(B, 2)}\ \text{T}$$
        takeaway: The charge that induction moves depends on the total change in flux, however fast it happens.
  - id: moving-rods-and-inductors
    title: Moving Rods and Self-Induction
    cards:
      - title: A moving rod is a battery
        text: |
          When a rod moves across a field, the magnetic force pushes its charges toward one end. A piece of length $dl$ moving at speed $v$ contributes an emf $Bv\,dl$. If the whole rod has one speed, and rod, velocity and field are all at right angles,
          $$\mathcal E = BLv$$
          This is also the flux that the rod sweeps out in each second. Positive charge is pushed along $\vec v \times \vec B$, which here is up the rod.
        figures:
          - alt: A rod slides right on two rails joined at the left, in a field into the screen. The current runs up the rod.
            diagram: |
              field 0.5,0.4 3.3,2.6 into
              line 7.5,0 0,0 0,3 7.5,3 gray
              line 4.6,-0.3 4.6,3.3 "I" thick orange midarrow left
              arrow 4.9,1.5 6.8,1.5 "v" green tip
              height 120
      - title: The current brakes the rod
        text: |
          If the rod completes a circuit, its current feels a force $ILB$ that opposes the motion.

          A 0.5 m rod moving at 4 m/s across 1 T makes 2 V. Through 4 Ω, that drives 0.5 A, so the drag is
          $$F = 0.5 \times 0.5 \times 1 = 0.25\ \text{N}$$
          Keeping it moving takes $0.25 \times 4 = 1$ W, exactly the $I^2R$ that heats the resistor. A generator turns work into electrical energy in just this way.
      - title: A coil resists changes in its own current
        text: |
          A coil's current makes a flux through the coil itself, with $N\Phi = LI$. Here $L$ is the **inductance**, in henries (H). Changing the current therefore induces an emf:
          $$\mathcal E = -L\,\frac{dI}{dt}$$
          Going through the coil along the current, the potential **falls** by $L\,dI/dt$. It really falls if the current is growing, and rises if the current is dying away. A steady current induces nothing. Any resistance in the winding adds its usual fall of $IR$.
    problems:
      - id: wingtip-emf
        title: Emf across an airplane's wings
        skill: 3
        variants:
          - {L: 60, v: 250, Bv: 48, Bh: 18}
          - {L: 36, v: 220, Bv: 40, Bh: 24}
          - {L: 28, v: 150, Bv: 55, Bh: 12}
        let:
          E: Bv * L * v / 1e6
        prompt: |
          A metal airplane with a wingspan of @{L} m flies level and due north at @{v} m/s. The earth's field there has components of @{Bh} μT northward and @{Bv} μT downward. In the ground's frame, what is the emf between the wingtips, and which tip is positive?
        choice:
          show: '@{fix(abs(it), 2)} V, @{it > 0 ? "west" : "east"} tip positive'
          right: {value: E}
          wrong:
            - value: -E
              why: That is the tip toward which electrons are pushed, so it becomes negative.
            - value: E * Bh / Bv
              why: That uses the northward component, which is parallel to the velocity and exerts no force.
            - value: -E * Bh / Bv
              why: That uses the component along the velocity, and also picks the tip where electrons collect.
        verify: near(answer, dot(cross([0, v, 0], [0, Bh, -Bv] * 1e-6), [-L, 0, 0]))
        steps:
          - title: Find the part of the field that the wings cut across
            text: |
              The northward part lies along the velocity and does nothing. The downward part is at right angles to both the velocity and the wings.
          - title: Treat the wings as a moving rod
            text: |
              Every part of them has the same speed, so $\mathcal E = BLv$.
              $$(@{Bv}\times10^{-6})(@{L})(@{v}) \approx @{fix(E, 2)}\ \text{V}$$
          - title: See where positive charge is pushed
            text: |
              Point your right fingers north and curl them down. Your thumb points west, so the west tip is positive.
        takeaway: Only the field component perpendicular to both a rod and its velocity gives a motional emf.
      - id: inductor-emf-from-graph
        title: Greatest emf from a current graph
        skill: 4
        variants:
          - {L: 40, a: 2, b: 6, c: 1}
          - {L: 25, a: 1, b: 5, c: 2}
          - {L: 60, a: 3, b: 7, c: 3}
        let:
          s: (b - c) / 2
        prompt: |
          The graph shows the current in an inductor of @{L} mH. What is the greatest size of the emf induced in it?
        figures:
          - alt: The current rises from @{a} A to @{b} A between 0 and 4 ms, holds until 8 ms, and falls to @{c} A at 10 ms.
            plot: |
              x 0..10 "t (ms)" step=2
              y 0..8 "I (A)" step=1
              line 0,@{a} 4,@{b} 8,@{b} 10,@{c}
        number:
          answer: L * s
          unit: V
          slips:
            - value: L * (b - a) / 4
              why: That is the emf during the rise. The fall is steeper.
            - value: L * b / 2
              why: That lets the current fall to zero, but it stops at @{c} A.
            - value: L * b / 1000
              why: That multiplies the inductance by the current itself, in place of its rate of change.
        verify: near(ode(f(t, y) = -answer / L, 8, b, 10), c) and answer / L * 4 > b - a
        steps:
          - title: Decide which feature of the graph matters
            text: |
              The emf is $L$ times the slope. While the current holds at its highest value, there is no emf at all.
          - title: Compare the two ramps
            text: |
              Take the size of each change over its duration.
              $$\frac{@{b} - @{a}}{4} = @{(b - a) / 4}\ \text{A/ms}$$
              $$\frac{@{b} - @{c}}{2} = @{s}\ \text{A/ms}$$
          - title: Use the steeper one
            text: |
              Millihenries times amperes per millisecond gives volts.
              $$|\mathcal E| = @{L} \times @{s} = @{L * s}\ \text{V}$$
        takeaway: An inductor's emf is greatest where its current changes fastest.
      - id: real-coil-readings
        title: Inductance of a coil that has resistance
        skill: 4
        kind: chain
        variants:
          - {I: 2.0, u: 30, w: 20, P: 14, Q: 4.0}
          - {I: 3.0, u: 40, w: 60, P: 21, Q: 6.0}
          - {I: 1.5, u: 10, w: 15, P: 13, Q: 3.0}
        let:
          L: (P - Q) / (u + w)
        prompt: |
          A current of @{I} A flows through a coil from end a to end b. When it is **rising** at @{u} A/s, a is @{P} V above b. When the same current is **falling** at @{w} A/s, a is @{Q} V above b. The coil's resistance is constant. What is its inductance?
        number:
          answer: L
          decimals: 2
          unit: H
          slips:
            - value: P / u
              why: That credits the whole voltage to the inductance. Part of it is across the coil's resistance.
            - value: (P - Q) / abs(u - w)
              why: That gives both rates the same sign. A falling current has a negative rate of change.
        verify: near((P - answer * u) / I, (Q + answer * w) / I)
        steps:
          - title: Write the coil's voltage as two parts
            text: |
              From a to b, the potential falls by $IR + L\,dI/dt$. The falling current has a negative rate.
              $$\begin{aligned} @{I}R + @{u}L &= @{P} \\ @{I}R - @{w}L &= @{Q} \end{aligned}$$
          - title: Eliminate the resistance
            text: |
              The current is the same both times, so subtracting removes $IR$.
              $$L = \frac{@{P} - @{Q}}{@{u} + @{w}} = @{fix(L, 2)}\ \text{H}$$
          - title: Check that one resistance fits both readings
            text: |
              Removing the inductive part from each must leave the same $IR$.
              $$@{P} - @{u} \times @{L} = @{P - u * L}\ \text{V}$$
              $$@{Q} + @{w} \times @{L} = @{Q + w * L}\ \text{V}$$
        takeaway: A coil's resistance responds to the current, and its inductance to the current's signed rate of change.
      - id: falling-rod
        title: Top speed of a rod on vertical rails
        skill: 3
        kind: chain
        variants:
          - {m: 20, L: 0.40, B: 0.50, R: 0.60}
          - {m: 50, L: 0.50, B: 0.80, R: 0.70}
          - {m: 15, L: 0.25, B: 0.60, R: 0.30}
        let:
          W: m * 0.0098
          I: W / (L * B)
          v: I * R / (B * L)
        prompt: |
          A rod of mass @{m} g slides without friction down two tall vertical rails @{L} m apart, which are joined at the top. The circuit's resistance is a constant @{R} Ω. A uniform field of @{B} T is perpendicular to the plane of the rails. What steady speed does the rod approach? Use $g = 9.8\ \text{m/s}^2$ and ignore air resistance.
        figures:
          - alt: A horizontal rod slides down two vertical rails that are joined at the top, in a field into the screen.
            diagram: |
              field 0.4,0.3 3.6,4.6 into
              line 0,0 0,5 4,5 4,0 gray
              line -0.4,2.45 4.4,2.45 thick orange
              arrow 5,2.45 5,0.8 "v" green mid right
              height 140
        number:
          answer: v
          decimals: 2
          unit: m/s
          slips:
            - value: I * R
              why: That is the emf in volts. Dividing by $BL$ once more gives the speed.
            - value: I
              why: That sets the weight equal to $BLv$, which is an emf and not a force.
        verify: near(answer, ode(f(t, y) = 9.8 - (B * L * y / R) * L * B / (m / 1000), 0, 0, 6), 1e-4)
        steps:
          - title: Ask what a steady speed requires
            text: |
              The magnetic drag $ILB$ grows with speed until it balances the weight of @{W} N. That fixes the current.
              $$I = \frac{@{W}}{@{L} \times @{B}} = @{I}\ \text{A}$$
          - title: Find the emf that drives this current
            text: |
              The rod is the circuit's only source.
              $$\mathcal E = @{I} \times @{R} = @{I * R}\ \text{V}$$
          - title: Find the speed that makes this emf
            text: |
              Rearrange $\mathcal E = BLv$.
              $$v = \frac{@{I * R}}{@{B} \times @{L}} \approx @{fix(v, 2)}\ \text{m/s}$$
          - title: Check with power
            text: |
              Gravity supplies $mgv \approx @{sig(W * v, 3)}$ W, and the circuit turns the same amount into heat.
              $$I^2R = @{I}^2 \times @{R} \approx @{sig(I^2 * R, 3)}\ \text{W}$$
        takeaway: Magnetic drag is proportional to speed, so a steadily pulled rod settles at a terminal speed.
      - id: spinning-rod
        title: A rod spinning about an inner point
        skill: 3
        kind: chain
        variants:
          - {a: 0.20, b: 0.60, w: 50, B: 0.40}
          - {a: 0.10, b: 0.50, w: 80, B: 0.25}
          - {a: 0.30, b: 0.70, w: 30, B: 0.60}
        let:
          c: B * w / 2
        prompt: |
          A metal rod spins at @{w} rad/s about the pivot O. A uniform field of @{B} T is perpendicular to its plane of rotation. What is the size of the potential difference between its ends, P and Q?
        figures:
          - alt: A straight rod has end P @{a} m to the left of the pivot O, and end Q @{b} m to its right. The field points into the screen.
            diagram: |
              field @{-10 * a},1.3 @{10 * b},2.7 into
              line @{-10 * a},0 @{10 * b},0 thick orange
              point @{-10 * a},0 "P" left
              point 0,0 "O" above
              point @{10 * b},0 "Q" right
              dim @{-10 * a},0 0,0 "@{a} m" below
              dim 0,0 @{10 * b},0 "@{b} m" below
        choice:
          show: '@{fix(it, 1)} V'
          right: {value: c * (b^2 - a^2)}
          wrong:
            - value: c * (b^2 + a^2)
              why: That adds the two arms. Both push charge the same way relative to the pivot, so from end to end they oppose.
            - value: 2 * c * (b^2 - a^2)
              why: That gives each arm the speed of its tip all along its length. Its average speed is half of that.
            - value: c * (b - a)^2
              why: That treats the unmatched length as if it began at the pivot. It is the outermost, fastest part.
        verify: near(answer, integrate(f(s) = cross(cross([0, 0, w], [s, 0, 0]), [0, 0, B])[1], -a, b))
        steps:
          - title: Add up the emf along one arm
            text: |
              A piece at radius $r$ moves at $\omega r$, so $BLv$ cannot be used with a single speed.
              $$\mathcal E = \int_0^L B\omega r\,dr = \tfrac12B\omega L^2$$
          - title: Evaluate it for each arm
            text: |
              Here $\tfrac12B\omega = @{c}$ in SI units.
              $$\mathcal E_{OQ} = @{c}(@{b})^2 = @{c * b^2}\ \text{V}$$
              $$\mathcal E_{OP} = @{c}(@{a})^2 = @{c * a^2}\ \text{V}$$
          - title: Compare the two ends through the pivot
            text: |
              The arms move in opposite directions, so charge is pushed outward in both or inward in both. The two ends are then both above O in potential, or both below it, so subtract.
              $$@{c * b^2} - @{c * a^2} = @{fix(c * (b^2 - a^2), 1)}\ \text{V}$$
        takeaway: When speed varies along a conductor, add the motional emf piece by piece.
  - id: rl-circuits-and-energy
    title: RL Circuits and Magnetic Energy
    cards:
      - title: Energy in a current
        text: |
          To build up a current, a source must work against the inductor's emf at a rate $LI\,dI/dt$. That work is stored in the magnetic field:
          $$U = \tfrac12LI^2$$
          A 0.5 H coil carrying 4 A holds
          $$\tfrac12(0.5)(4)^2 = 4\ \text{J}$$
          This energy cannot appear or vanish instantly, so **an inductor's current cannot jump**. Just after a switch moves, the inductor carries what it did just before, through whatever path is left.
      - title: Growth and decay
        text: |
          With resistance $R$ in the loop, the current changes on a time scale $\tau = L/R$. Connected to a battery, it grows from zero as
          $$I = \frac{\mathcal E}{R}\left(1 - e^{-t/\tau}\right)$$
          With no source in the loop, it decays as $I_0e^{-t/\tau}$. Once the current is steady, an ideal inductor has no voltage and acts as a plain wire.

          With 10 V, 5 Ω and 1 H, the current heads for 2 A, and reaches 63% of that in 0.2 s.
        figures:
          - alt: The current rises from zero, passes 1.26 A at 0.2 seconds and levels off toward 2 A.
            plot: |
              x 0..0.8 "t (s)" step=0.2
              y 0..2.5 "I (A)" step=1
              axes height=120
              hline 2
              fn 2*(1 - exp(-5*x))
              point 0.2,1.264 "63%" below-right
    problems:
      - id: magnet-current-for-energy
        title: Current in a storage magnet
        skill: 5
        variants:
          - {L: 20, U: 2.5}
          - {L: 8.0, U: 0.36}
          - {L: 50, U: 4.0}
        let:
          I: sqrt(2e6 * U / L)
        prompt: |
          A superconducting magnet has an inductance of @{L} H. What current must it carry to store @{U} MJ?
        number:
          answer: I
          decimals: 0
          unit: A
          slips:
            - value: I / sqrt(2)
              why: That uses $U = LI^2$, without the one half.
            - value: I^2
              why: That is the square of the current.
        verify: near(integrate(f(s) = L * s, 0, answer), U * 1e6)
        steps:
          - title: Relate the stored energy to the current
            text: |
              The field holds $U = \tfrac12LI^2$. In SI units, the target is $@{sci(U * 1e6, 2)}$ J.
          - title: Isolate the square of the current
            text: |
              Double the energy and divide by the inductance.
              $$I^2 = \frac{2(@{sci(U * 1e6, 2)})}{@{L}} = @{commas(I^2)}\ \text{A}^2$$
          - title: Take the root
            text: |
              Either direction of current stores the same energy.
              $$I = \sqrt{@{commas(I^2)}} = @{fix(I, 0)}\ \text{A}$$
        takeaway: An inductor's energy follows the square of its current.
      - id: relay-delay
        title: How long a relay takes to close
        skill: 6
        variants:
          - {E: 12, R: 60, L: 0.90, I: 0.15}
          - {E: 24, R: 200, L: 4.0, I: 0.10}
          - {E: 6.0, R: 24, L: 0.60, I: 0.10}
        let:
          F: E / R
          T: 1000 * L / R
          t: T * log(F / (F - I))
        prompt: |
          A relay's coil has a resistance of @{R} Ω and a constant inductance of @{L} H. It operates when its current reaches @{I} A. How long does that take after it is connected to an ideal @{E} V battery?
        number:
          answer: t
          decimals: 1
          unit: ms
          slips:
            - value: 1000 * L * I / E
              why: That keeps the starting rate of rise. The rise slows as the resistance takes more of the voltage.
            - value: T * log(F / I)
              why: That uses the formula for a decaying current. Here it is the gap below the final current that decays.
        verify: near(ode(f(s, y) = (E - R * y) / L, 0, 0, answer / 1000), I, 1e-4)
        steps:
          - title: Find where the current is heading and how quickly
            text: |
              In the end only the resistance limits it. The time constant is $L/R$.
              $$I_f = \frac{@{E}}{@{R}} = @{F}\ \text{A}$$
              $$\tau = \frac{@{L}}{@{R}} = @{T / 1000}\ \text{s}$$
          - title: Write how the remaining gap shrinks
            text: |
              The current starts @{F} A short of its final value, and is @{F - I} A short when the relay operates.
              $$@{F}\,e^{-t/\tau} = @{F - I}$$
          - title: Solve with a logarithm
            text: |
              Use the time constant in milliseconds.
              $$t = @{T}\ln\left(\frac{@{F}}{@{F - I}}\right) \approx @{fix(t, 1)}\ \text{ms}$$
        takeaway: In an RL circuit, the resistance sets the final current and L over R sets the pace.
      - id: inductor-early-and-late
        title: Currents early and late
        skill: 6
        kind: chain
        variants:
          - {E: 12, A: 2, B: 4}
          - {E: 30, A: 6, B: 4}
        prompt: |
          The battery and inductor are ideal, and no current flows at first. The switch is closed, left for a long time, and then opened. Match each moment to the current in the **@{B} Ω** resistor.
        figures:
          - alt: A @{E} volt battery with plus at the top, a switch and @{A} ohms feed the top of a @{B} ohm resistor and an inductor in parallel.
            circuit: |
              battery 0,1 0,0 @{E} V [right]
              switch 0,0 1,0
              R 1,0 2,0 @{A} Ω
              R 2,0 2,1 @{B} Ω [left]
              wire 2,0 3,0
              L 3,0 3,1 L [left]
              wire 0,1 3,1
        match:
          - left: Just after closing
            right: '@{E / (A + B)} A downward'
            why: The inductor still carries nothing, so the two resistors act in series.
          - left: Long after closing
            right: No current
            why: With a steady current, the inductor has no voltage and shorts out this resistor.
          - left: Just after reopening
            right: '@{E / A} A upward'
            why: The inductor keeps its downward current, which can return only up through this resistor.
        verify: 'late = ode(f(t, y) = (E - A * y) * B / (A + B), 0, 0, 20); near(late, E / A, 1e-4) and near(circuit([["V",1,0,E], ["R",1,2,A], ["R",2,0,B], ["I",2,0,0]]).i[3], E / (A + B))'
        steps:
          - title: Ask what cannot change suddenly
            text: |
              The inductor's current is zero before closing, and so also just after. Everything passes down through the @{B} Ω resistor.
              $$\frac{@{E}}{@{A} + @{B}} = @{E / (A + B)}\ \text{A}$$
          - title: Let the current become steady
            text: |
              The inductor then acts as a wire, so the resistor beside it has no voltage and no current. The inductor carries
              $$\frac{@{E}}{@{A}} = @{E / A}\ \text{A}$$
          - title: Carry that current across the opening
            text: |
              The battery is cut off, but @{E / A} A still flows down through the inductor. The only way back to its top is up through the @{B} Ω resistor.
        takeaway: An inductor holds its current just after a switch moves, and acts as a wire long afterward.
      - id: energy-left-in-decay
        title: Heat released by a dying current
        skill: 5
        kind: chain
        variants:
          - {L: 2.0, I: 6.0, R: 10, t: 0.10}
          - {L: 0.80, I: 10, R: 4.0, t: 0.060}
          - {L: 5.0, I: 4.0, R: 20, t: 0.20}
        let:
          T: L / R
          J: I * exp(-t / T)
          U: L * I^2 / 2
          W: L * J^2 / 2
        prompt: |
          An ideal inductor of @{L} H carries @{I} A. Its supply is switched out, leaving it in a loop with only a resistor of @{R} Ω. How much heat does the resistor produce in the next @{t} s?
        choice:
          show: '@{fix(it, 1)} J'
          right: {value: U - W}
          wrong:
            - value: U * (1 - exp(-t / T))
              why: That lets the energy decay at the same rate as the current. It follows the current's square, and falls faster.
            - value: W
              why: That is the energy still in the inductor.
            - value: I^2 * R * t
              why: 'That holds the current at its starting value, but it is decaying@{near(I^2 * R * t, U) ? ". It is also the whole stored energy, some of which remains" : ""}.'
        verify: y = ode(f(s, z) = [-R * z[1] / L, R * z[1]^2], 0, [I, 0], t); near(answer, y[2], 1e-4)
        steps:
          - title: Find the current at the end of the interval
            text: |
              It decays from @{I} A, with $\tau = @{L}/@{R} = @{T}$ s.
              $$I = @{I}e^{-@{t / T}} \approx @{fix(J, 3)}\ \text{A}$$
          - title: Find the stored energy at both times
            text: |
              The heating rate keeps changing, so it is easier to track $\tfrac12LI^2$.
              $$\tfrac12(@{L})(@{I})^2 = @{U}\ \text{J}$$
              $$\tfrac12(@{L})(@{fix(J, 3)})^2 \approx @{fix(W, 2)}\ \text{J}$$
          - title: Give the difference to the resistor
            text: |
              The energy has nowhere else to go.
              $$@{U} - @{fix(W, 2)} \approx @{fix(U - W, 1)}\ \text{J}$$
        takeaway: The heat from a decaying current equals the fall in the inductor's stored energy.
      - id: rate-of-storing
        title: How fast a coil stores energy
        skill: 5
        kind: chain
        variants:
          - {E: 24, R: 4.0, L: 2.0, t: 0.20}
          - {E: 12, R: 2.0, L: 0.50, t: 0.40}
          - {E: 60, R: 10, L: 4.0, t: 0.80}
        let:
          T: L / R
          I: E / R * (1 - exp(-t / T))
          V: E - I * R
        prompt: |
          An ideal @{E} V battery is connected at $t = 0$ to @{R} Ω in series with an ideal @{L} H inductor. At what rate is the inductor's stored energy growing at $t = @{t}$ s?
        number:
          answer: V * I
          decimals: 1
          unit: W
          slips:
            - value: E * I
              why: That is the battery's whole output, part of which heats the resistor.
            - value: I^2 * R
              why: That is the rate of heating in the resistor.
            - value: L * I^2 / 2 / t
              why: That is the average rate since the start, not the rate at this instant.
        verify: near(answer, slope(U(s) = L / 2 * (E / R * (1 - exp(-R * s / L)))^2, t), 1e-4)
        steps:
          - title: Find the current at that instant
            text: |
              It is growing toward @{E / R} A, with $\tau = @{L}/@{R} = @{T}$ s.
              $$I = @{E / R}\left(1 - e^{-@{t / T}}\right) \approx @{fix(I, 3)}\ \text{A}$$
          - title: Find the voltage left for the inductor
            text: |
              By the loop rule, it has whatever the resistor does not.
              $$V_L = @{E} - @{fix(I, 3)} \times @{R} \approx @{fix(V, 2)}\ \text{V}$$
          - title: Find the power going into the field
            text: |
              The derivative of $\tfrac12LI^2$ is $I \times L\,dI/dt$, which is $IV_L$.
              $$P = @{fix(I, 3)} \times @{fix(V, 2)} \approx @{fix(V * I, 1)}\ \text{W}$$
        takeaway: While a current grows, the battery's power splits between heat and the inductor's field.
