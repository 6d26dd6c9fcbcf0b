skills:
  - Find the torque of a force about a pivot
  - Find the forces that hold a beam in balance
  - Work with constant angular acceleration
  - Link torque, moment of inertia and angular acceleration
  - Use energy to follow a rolling object
  - Use conservation of angular momentum to find a new spin rate
lessons:
  - id: torque-and-balance
    title: Torque and Balance
    cards:
      - title: Torque measures turning effect
        text: |
          A force $F$ applied a distance $r$ from a pivot gives a **torque**, in newton-meters:
          $$\tau = rF\sin\theta$$
          Here $\theta$ is the angle between the force and the line from the pivot. Only the perpendicular part, $F\sin\theta$, turns anything. A force aimed straight at or away from the pivot gives no torque.

          Equivalently, multiply the whole force by its **lever arm**, the perpendicular distance from the pivot to the force's line. We count counterclockwise torques as positive.
        figures:
          - alt: A force F acts at an angle θ to a bar, at a distance r from its pivot.
            diagram: |
              height 120
              beam 0,0 5,0
              point 0,0 "pivot" above
              line 5,0 7.5,0 dashed gray
              arrow 5,0 angle=50 length=2.8 "F" blue
              angle 7,0 5,0 6.286,1.532 "θ"
              dim 0,0 5,0 "r" below
      - title: Two conditions for balance
        text: |
          An object in **equilibrium** neither accelerates nor starts to turn. So the forces on it add to zero, and the torques about **any** point add to zero too.

          You may choose that point. Put it where an unknown force acts, and that force drops out of the torque equation.

          A uniform beam's own weight acts at its middle. A support that a beam merely rests on can only push, and its force falls to zero as the beam lifts off it.
      - title: Sharing a load
        text: |
          Two people hold the ends of a light 3 m pole. A 300 N load hangs 1 m from the left end.

          Take torques about the left end. The right person's upward force $F$ must balance the load's torque:
          $$F = \frac{(300)(1)}{3} = 100\ \text{N}$$
          The upward forces must total 300 N, so the left person, who is nearer the load, carries 200 N.
    problems:
      - id: wrench-torque
        title: A slanted pull on a wrench
        skill: 1
        variants:
          - {c: 25, F: 80, q: 60}
          - {c: 30, F: 120, q: 50}
          - {c: 40, F: 90, q: 35}
        let:
          Fp: F * sind(q)
        prompt: |
          A mechanic pulls on a wrench with @{F} N, at a point @{c} cm from the center of the bolt. The pull makes an angle of @{q}° with the line of the handle. What is the size of the torque on the bolt?
        figures:
          - alt: A force of @{F} N acts at @{q}° to a handle, @{c} cm from the bolt.
            diagram: |
              height 130
              beam 0,0 5,0
              circle 0,0 0.4 gray fill
              line 5,0 7.8,0 dashed gray
              point A 5,0 hidden
              arrow A A+3<@{q} "@{F} N" blue
              angle A+2,0 A A+2<@{q} "@{q}°"
              dim 0,0 5,0 "@{c} cm" below offset=24
        number:
          answer: Fp * c / 100
          decimals: 1
          unit: N·m
          slips:
            - value: F * cosd(q) * c / 100
              why: Cosine gives the part along the handle, which tugs on the bolt without turning it.
            - value: F * c / 100
              why: That would be right only for a pull at 90° to the handle.
            - value: Fp * c
              why: That is in newton-centimeters. The distance must be in meters.
        verify: near(answer, norm(cross([c / 100, 0, 0], [F * cosd(q), F * sind(q), 0])))
        steps:
          - title: Find the part of the pull that turns the wrench
            text: |
              That is the part at right angles to the handle, opposite the @{q}° angle.
              $$F_\perp = @{F}\sin @{q}^\circ \approx @{fix(Fp, 2)}\ \text{N}$$
          - title: Multiply by the distance from the bolt
            text: |
              Torque is in newton-meters, so write @{c} cm as @{c / 100} m.
              $$\tau = (@{c / 100})(@{fix(Fp, 2)}) \approx @{fix(Fp * c / 100, 1)}\ \text{N}\cdot\text{m}$$
          - title: Compare with the best possible pull
            text: |
              At 90° the same force would give $(@{c / 100})(@{F}) = @{F * c / 100}$ N·m. A slanted pull must give less, and it does.
        takeaway: Only the part of a force at right angles to the handle makes a torque.
      - id: rank-door-pushes
        title: Four forces on a gate
        skill: 1
        prompt: |
          The figure shows a gate 2 m wide from above. Forces P and Q are at right angles to it, R is at 30° to it, and S is along it. Order them by the size of their torque about the hinge, smallest first.
        figures:
          - alt: P is 60 N, perpendicular, 0.5 m from the hinge. Q is 25 N, perpendicular, at the far end, 2 m out. R is 40 N at 30° to the gate, at the far end. S is 80 N along the gate, at the far end.
            diagram: |
              height 190
              beam 0,0 6,0
              point 0,0 "hinge" above
              arrow 1.5,0 1.5,3 "P: 60 N" blue tip above
              arrow 6,0 6,1.9 "Q: 25 N" green tip above-left
              arrow 6,0 angle=30 length=2.6 "R: 40 N" orange tip above
              arrow 6,0 9.4,0 "S: 80 N" purple mid below
              angle 9,0 6,0 7.732,1 "30°"
              dim 0,0 1.5,0 "0.5 m" below offset=30
              dim 1.5,0 6,0 "1.5 m" below offset=30
        order:
          - text: Force S
            why: It is the strongest, but its line passes through the hinge, so it has no torque.
          - text: Force P
            why: It acts so near the hinge that its 60 N gives only 30 N·m.
          - text: Force R
            why: Half of it is perpendicular to the gate, and at 2 m that gives 40 N·m.
          - text: Force Q
            why: It is the weakest, but it is perpendicular and at the far end, giving 50 N·m.
        steps:
          - title: Look for a force whose line passes through the hinge
            text: |
              S pulls straight away from the hinge. It has no lever arm, so its torque is zero.
          - title: Work out the perpendicular forces
            text: |
              For these, the torque is simply distance times force.
              $$\begin{aligned} \tau_P &= (0.5)(60) = 30\ \text{N}\cdot\text{m} \\ \tau_Q &= (2)(25) = 50\ \text{N}\cdot\text{m} \end{aligned}$$
          - title: Fit the slanted force among them
            text: |
              Only the perpendicular part of R counts, which places it between P and Q.
              $$\tau_R = (2)(40)\sin 30^\circ = 40\ \text{N}\cdot\text{m}$$
        takeaway: Where and how a force is applied can matter more than how strong it is.
      - id: painter-plank
        title: The load on one end of a plank
        skill: 2
        kind: chain
        variants:
          - {L: 4, w: 200, W: 720, a: 1}
          - {L: 5, w: 240, W: 650, a: 4}
          - {L: 6, w: 300, W: 780, a: 2}
        let:
          tq: W * a + w * L / 2
        prompt: |
          A uniform plank @{L} m long weighs @{w} N and rests on a support at each end. A painter who weighs @{W} N stands @{a} m from the left end. What force does the **right** support exert?
        figures:
          - alt: A plank on two end supports carries a downward force of @{W} N, @{a} m from the left and @{L - a} m from the right.
            diagram: |
              beam 0,0 8,0
              pin 0,0
              pin 8,0
              arrow @{8 * a / L},1.8 @{8 * a / L},0.1 "@{W} N" red
              dim 0,0 @{8 * a / L},0 "@{a} m" below offset=40
              dim @{8 * a / L},0 8,0 "@{L - a} m" below offset=40
        number:
          answer: tq / L
          unit: N
          slips:
            - value: W * a / L
              why: That leaves out the plank's own weight, half of which rests on each support.
            - value: W + w - tq / L
              why: That is the left support's force. The support nearer the painter carries more.
            - value: (W + w) / 2
              why: The supports share equally only when the painter stands in the middle.
        verify: near((W + w - answer) * L, W * (L - a) + integrate(turn(x) = w / L * x, 0, L))
        steps:
          - title: Put the pivot where the unwanted force acts
            text: |
              Both support forces are unknown. Taking torques about the left end removes the left one, since it has no lever arm there.
          - title: Add the clockwise torques
            text: |
              The painter is @{a} m from that pivot, and the plank's weight acts at its middle, @{L / 2} m out.
              $$\begin{aligned} \tau &= (@{W})(@{a}) + (@{w})(@{L / 2}) \\ &= @{tq}\ \text{N}\cdot\text{m} \end{aligned}$$
          - title: Balance them with the right support
            text: |
              It pushes up @{L} m from the pivot, and gives the only counterclockwise torque.
              $$F = \frac{@{tq}}{@{L}} = @{tq / L}\ \text{N}$$
        takeaway: To find one support's force, take torques about the other support.
      - id: diving-board
        title: The bolt on a diving board
        skill: 2
        kind: chain
        variants:
          - {W: 600, a: 1.2, b: 3.0}
          - {W: 500, a: 1.5, b: 2.4}
          - {W: 700, a: 1.4, b: 2.6}
        let:
          F: W * b / a
        prompt: |
          A light diving board is bolted at its back end A and rests on a roller B, @{a} m from A. A diver who weighs @{W} N stands still at the tip, @{b} m beyond B. What force does the bolt exert on the board?
        figures:
          - alt: A board is bolted at A and rests on a roller B, @{a} m along. A force of @{W} N acts down at the tip, @{b} m beyond B.
            diagram: |
              beam 0,0 8,0
              pin 0,0 "A"
              roller @{8 * a / (a + b)},0 "B"
              arrow 8,1.8 8,0.1 "@{W} N" red
              dim 0,0 @{8 * a / (a + b)},0 "@{a} m" below offset=40
              dim @{8 * a / (a + b)},0 8,0 "@{b} m" below offset=40
        choice:
          show: '@{fix(abs(it), 0)} N @{it > 0 ? "upward" : "downward"}'
          right: {value: -F}
          wrong:
            - value: F
              why: An upward force at A would turn the board about B the same way as the diver does, so nothing would balance.
            - value: -(F + W)
              why: That measures the diver's lever arm from A but the bolt's from B. All torques must use one pivot.
            - value: -W * a / b
              why: That swaps the lever arms. The bolt has the shorter one, so it needs the larger force.
        verify: near((W - answer) * a, W * (a + b))
        steps:
          - title: Picture the board turning about the roller
            text: |
              With B as the pivot, the roller's unknown force drops out. The diver pushes the tip down, which would lift the back end, so the bolt must pull **down**.
          - title: Balance the two torques
            text: |
              The bolt has a lever arm of @{a} m, and the diver has @{b} m.
              $$F = \frac{(@{W})(@{b})}{@{a}} = @{F}\ \text{N}$$
          - title: Check with a different pivot
            text: |
              The roller must carry both downward forces, @{F + W} N in all. About A, its torque matches the diver's.
              $$(@{F + W})(@{a}) = (@{W})(@{a + b})$$
        takeaway: When a load hangs beyond both supports of a light beam, the far support has to pull down.
      - id: tipping-plank
        title: How far before it tips
        skill: 2
        kind: chain
        variants:
          - {L: 6, s: 4, M: 30, m: 50}
          - {L: 5, s: 3.5, M: 24, m: 60}
          - {L: 7, s: 5, M: 35, m: 70}
        let:
          c: s - L / 2
        prompt: |
          A uniform @{M} kg plank, @{L} m long, lies loose on two supports: A at its left end, and B @{s} m from that end. A @{m} kg worker walks out onto the overhang. How far past B can she go before the plank tips?
        figures:
          - alt: A plank rests on support A at its left end and support B @{s} m along, with @{L - s} m overhanging beyond B.
            diagram: |
              beam 0,0 8,0
              roller 0,0 "A"
              roller @{8 * s / L},0 "B"
              dim 0,0 @{8 * s / L},0 "@{s} m" below offset=40
              dim @{8 * s / L},0 8,0 "@{L - s} m" below offset=40
        number:
          answer: M * c / m
          decimals: 2
          unit: m
          slips:
            - value: M * L / 2 / m
              why: That measures the plank's lever arm from its end. The plank tips about B, so measure from there.
            - value: M * (s / L) * (s / 2) / m
              why: That counts only the part of the plank left of B. The overhanging part helps to tip it.
        verify: near((M * L / 2 + m * (s + answer)) / (M + m), s)
        steps:
          - title: Decide what happens at the moment of tipping
            text: |
              The plank is about to lift off A, so A pushes with no force. Everything balances on B.
          - title: Locate the plank's weight from the pivot
            text: |
              It acts at the middle, @{L / 2} m from the left end. That is $@{s} - @{L / 2} = @{c}$ m to the left of B.
          - title: Balance the torques about that pivot
            text: |
              With the worker a distance $x$ to the right of B, $@{m}gx = @{M}g(@{c})$, and $g$ cancels.
              $$x = \frac{(@{M})(@{c})}{@{m}} = @{M * c / m}\ \text{m}$$
        takeaway: At the point of tipping, the far support's force is zero and the near support is the pivot.
      - id: sign-and-cable
        title: The cable that holds a sign
        skill: 2
        kind: chain
        variants:
          - {w: 60, W: 150, q: 35}
          - {w: 80, W: 200, q: 25}
          - {w: 50, W: 120, q: 40}
        let:
          up: W + w / 2
        prompt: |
          A uniform horizontal pole weighs @{w} N and is hinged to a wall. A @{W} N sign hangs from its far end. A cable runs from that end up to the wall, at @{q}° to the pole. What is the tension in the cable?
        figures:
          - alt: A horizontal pole is hinged to a wall. A cable at @{q}° holds its far end, where a @{W} N sign hangs.
            diagram: |
              height 190
              ground 0,-2 0,@{6 * tand(q) + 0.5} left
              beam 0,0 6,0
              point 0,0
              line 6,0 0,@{6 * tand(q)} blue
              angle 0,@{6 * tand(q)} 6,0 0,0 "@{q}°"
              line 6,0 6,-0.8
              block 6,-1.4 2.3 1.2 "@{W} N"
        number:
          answer: up / sind(q)
          decimals: 0
          unit: N
          slips:
            - value: (W + w) / sind(q)
              why: That makes the cable hold the whole pole. Its weight acts at the middle, so the hinge carries half.
            - value: up
              why: That is only the vertical part of the tension. The slanted cable must pull harder to provide it.
            - value: up / cosd(q)
              why: Cosine gives the part of the tension along the pole, which has no torque about the hinge.
        verify: near(cross([2, 0, 0], [-answer * cosd(q), answer * sind(q), 0])[3], 2 * W + integrate(turn(x) = w / 2 * x, 0, 2))
        steps:
          - title: Take torques about the hinge
            text: |
              That removes the hinge's unknown force. For a pole of length $L$, the sign acts at $L$ and the pole's weight at $L/2$. Only the vertical part of the tension turns the pole.
              $$LT\sin\theta = @{W}L + @{w}\,\frac{L}{2}$$
          - title: Cancel the length
            text: |
              Every term holds $L$, so we never needed its value.
              $$T\sin\theta = @{W} + @{w / 2} = @{up}\ \text{N}$$
          - title: Recover the whole tension
            text: |
              The cable is slanted, so its tension is larger than its vertical part.
              $$T = \frac{@{up}}{\sin @{q}^\circ} \approx @{fix(up / sind(q), 0)}\ \text{N}$$
        takeaway: A shallow cable needs a large tension, because only its perpendicular part gives a torque.
  - id: spinning-up
    title: Spinning Up and Slowing Down
    cards:
      - title: Rotation copies straight-line motion
        text: |
          Measure the angle $\theta$ in radians, where one turn is $2\pi$ rad. **Angular velocity** $\omega$ is in rad/s and **angular acceleration** $\alpha$ in rad/s². For constant $\alpha$,
          $$\begin{aligned} \omega &= \omega_0 + \alpha t \\ \theta &= \omega_0 t + \tfrac12\alpha t^2 \\ \omega^2 &= \omega_0^2 + 2\alpha\theta \end{aligned}$$
          To change revolutions per minute (rpm) to rad/s, multiply by $2\pi/60$. A point at radius $r$ moves along its circle with $v = r\omega$ and speeds up at $a = r\alpha$.
      - title: Moment of inertia
        text: |
          The **moment of inertia** $I$ measures how hard it is to change an object's spin. Each bit of mass adds $mr^2$, where $r$ is its distance from the axis, so mass far out counts most.

          | Object | Moment of inertia |
          |---|---|
          | Point mass | $mr^2$ |
          | Thin hoop | $MR^2$ |
          | Solid disk or cylinder | $\tfrac12 MR^2$ |
          | Solid sphere | $\tfrac25 MR^2$ |

          The last three are uniform, and turn about their central axis like a wheel.
      - title: The second law for rotation
        text: |
          Torque does for rotation what force does for straight-line motion:
          $$\tau_\text{net} = I\alpha$$
          A 2 kg hoop of radius 0.5 m has $I = (2)(0.5)^2 = 0.5$ kg·m². A 3 N force along its rim gives a torque of 1.5 N·m, so
          $$\alpha = \frac{1.5}{0.5} = 3\ \text{rad/s}^2$$
          Starting from rest, after 2 s it spins at 6 rad/s and has turned through $\tfrac12(3)(2)^2 = 6$ rad, nearly one turn.
    problems:
      - id: washer-spin-up
        title: A washing machine speeds up
        skill: 3
        variants:
          - {a: 300, b: 1200, t: 15}
          - {a: 200, b: 800, t: 8}
          - {a: 400, b: 1000, t: 12}
        let:
          dw: (b - a) * pi / 30
        prompt: |
          A washing machine's drum speeds up steadily from @{a} rpm to @{b} rpm (revolutions per minute) in @{t} s. What is its angular acceleration?
        number:
          answer: dw / t
          decimals: 2
          unit: rad/s²
          slips:
            - value: (b - a) / t
              why: That is in rpm per second. The spin rate must be changed to rad/s.
            - value: (b - a) / 60 / t
              why: That is in revolutions per second squared. Each revolution is $2\pi$ radians.
            - value: b * pi / 30 / t
              why: That starts the drum from rest, but it was already turning at @{a} rpm.
        verify: near(ode(f(s, n) = answer * 60 / (2 * pi), 0, a, t), b)
        steps:
          - title: Find the change in spin rate
            text: |
              Acceleration depends on the gain, not on the final rate: $@{b} - @{a} = @{b - a}$ rpm.
          - title: Put it in radians per second
            text: |
              Each revolution is $2\pi$ radians, and each minute is 60 seconds.
              $$\Delta\omega = @{b - a} \times \frac{2\pi}{60} \approx @{fix(dw, 2)}\ \text{rad/s}$$
          - title: Spread the gain over the time
            text: |
              The drum speeds up steadily, so each second adds the same amount.
              $$\alpha = \frac{@{fix(dw, 2)}}{@{t}} \approx @{fix(dw / t, 2)}\ \text{rad/s}^2$$
        takeaway: Multiply rpm by $2\pi/60$ to get radians per second.
      - id: fan-coasts
        title: Turns made while stopping
        skill: 3
        kind: chain
        variants:
          - {w: 30, a: 1.5}
          - {w: 24, a: 0.8}
          - {w: 40, a: 4}
        let:
          q: w^2 / (2 * a)
        prompt: |
          A fan spinning at @{w} rad/s is switched off, and slows at a constant @{a} rad/s². How many revolutions does it make before it stops?
        number:
          answer: q / (2 * pi)
          decimals: 1
          unit: rev
          slips:
            - value: q
              why: That is the angle in radians. One revolution uses up $2\pi$ of them.
            - value: q / pi
              why: That keeps the fan at full speed until it stops, or counts a turn as only $\pi$ radians.
        verify: near(answer, integrate(turns(t) = (w - a * t) / (2 * pi), 0, w / a))
        steps:
          - title: Pick the rotation equation that leaves out time
            text: |
              We know both spin rates and the angular acceleration, which is negative because the fan slows.
              $$0 = \omega_0^2 + 2\alpha\theta$$
          - title: Solve for the angle
            text: |
              With rates in rad/s, it comes out in radians.
              $$\theta = \frac{0 - @{w}^2}{2(-@{a})} = @{q}\ \text{rad}$$
          - title: Count the turns in that angle
            text: |
              Every $2\pi$ radians is one revolution.
              $$\frac{@{q}}{2\pi} \approx @{fix(q / (2 * pi), 1)}$$
        takeaway: A stopping angle works just like a braking distance, with radians in place of meters.
      - id: rank-spin-ups
        title: The same torque on four shapes
        skill: 4
        prompt: |
          Four uniform objects have the same mass, and each turns like a wheel about its central axis. The same net torque acts on each. Order them by angular acceleration, smallest first.

          For radius $r$, a hoop has $I = Mr^2$, a solid disk $\tfrac12 Mr^2$ and a solid sphere $\tfrac25 Mr^2$.
        order:
          - text: Disk of radius $2R$
            why: Doubling the radius quadruples a disk's moment of inertia, to $2MR^2$, the largest here.
          - text: Sphere of radius $2R$
            why: Its $1.6MR^2$ is a little less than the large disk's, since more of its mass is near the axis.
          - text: Hoop of radius $R$
            why: All its mass is at the rim, but that rim is close in, so it has only $MR^2$.
          - text: Disk of radius $R$
            why: With $0.5MR^2$ it resists the least, so it speeds up fastest.
        steps:
          - title: Decide what makes the difference
            text: |
              In $\alpha = \tau/I$ the torque is the same for all. The largest moment of inertia gives the smallest angular acceleration.
          - title: Work out the two large objects
            text: |
              The radius is squared, so doubling it brings a factor of 4.
              $$\begin{aligned} I_\text{disk} &= \tfrac12 M(2R)^2 = 2MR^2 \\ I_\text{sphere} &= \tfrac25 M(2R)^2 = 1.6MR^2 \end{aligned}$$
          - title: Set the small ones beside them
            text: |
              The hoop has $MR^2$ and the small disk $0.5MR^2$. The moments fall in the order 2, 1.6, 1 and 0.5, so the accelerations rise in that order.
        takeaway: Equal masses can resist spinning very differently, depending on how far the mass is from the axis.
      - id: grindstone
        title: A disk with a stiff axle
        skill: 4
        kind: chain
        variants:
          - {M: 20, R: 0.3, F: 15, f: 0.9}
          - {M: 10, R: 0.2, F: 12, f: 0.6}
          - {M: 25, R: 0.4, F: 20, f: 1.5}
        let:
          I: M * R^2 / 2
          net: F * R - f
        prompt: |
          A potter's wheel is a uniform @{M} kg disk of radius @{R} m, with $I = \tfrac12 MR^2$. A @{F} N force along the tangent to its rim drives it, while the axle resists with a friction torque of @{f} N·m. What is its angular acceleration?
        choice:
          show: '@{fix(it, 2)} rad/s²'
          right: {value: net / I}
          wrong:
            - value: F * R / I
              why: That uses the driving torque alone. The axle's friction cancels part of it.
            - value: net / (2 * I)
              why: That uses $MR^2$, as for a hoop. A disk has only half of that.
            - value: (F - f) / I
              why: That subtracts a torque from a force. Multiply the force by the radius first.
        verify: near(answer * integrate(ring(r) = M / (pi * R^2) * 2 * pi * r^3, 0, R) + f, F * R)
        steps:
          - title: Find the net torque
            text: |
              A force along the tangent has the whole radius as its lever arm. The friction is already a torque, and it acts the other way.
              $$\tau = (@{F})(@{R}) - @{f} = @{net}\ \text{N}\cdot\text{m}$$
          - title: Find the wheel's moment of inertia
            text: |
              This takes the place of mass in the second law.
              $$I = \tfrac12(@{M})(@{R})^2 = @{I}\ \text{kg}\cdot\text{m}^2$$
          - title: Divide the torque by it
            text: |
              Rearrange $\tau_\text{net} = I\alpha$.
              $$\alpha = \frac{@{net}}{@{I}} = @{net / I}\ \text{rad/s}^2$$
        takeaway: Turn each force into a torque before adding, then divide by the moment of inertia.
      - id: falling-bucket
        title: A bucket unwinds a drum
        skill: 4
        kind: chain
        variants:
          - {m: 3, M: 8}
          - {m: 2, M: 10}
          - {m: 5, M: 4}
        let:
          a: m * 9.8 / (m + M / 2)
        prompt: |
          A @{m} kg bucket hangs from a light rope wound around a drum. The drum is a solid cylinder of mass @{M} kg, with $I = \tfrac12 MR^2$, on a fixed, frictionless axle. The rope unwinds without slipping. What is the bucket's downward acceleration? Use $g = 9.8\ \text{m/s}^2$.
        figures:
          - alt: A rope leaves the side of a drum of mass @{M} kg and holds a @{m} kg bucket.
            diagram: |
              height 160
              circle 0,0 1.5 gray fill
              point 0,0
              text -1.6,0 "@{M} kg" left
              line 1.5,0 1.5,-3
              block 1.5,-3.6 1.7 1.2 "@{m} kg"
        number:
          answer: a
          decimals: 1
          unit: m/s²
          slips:
            - value: 2 * m * 9.8 / M
              why: That takes the tension as the bucket's whole weight. The bucket accelerates downward, so the tension is less.
            - value: m * 9.8 / (m + M)
              why: That moves all of the drum's mass at the rope's speed, as for a hoop. Its inner parts move more slowly.
        verify: 'v = answer * 2; h = answer * 2; R = 0.2; near(m * 9.8 * h, m * v^2 / 2 + (M * R^2 / 2) * (v / R)^2 / 2)'
        steps:
          - title: Write the second law for the drum
            text: |
              The tension $T$ acts at the rim. The rope does not slip, so $\alpha = a/R$.
              $$TR = \tfrac12 MR^2 \cdot \frac{a}{R}$$
              The radius cancels, leaving $T = \tfrac12 Ma$.
          - title: Write the second law for the bucket
            text: |
              With down as positive, $mg - T = ma$. Put in the drum's result for $T$.
              $$mg - \tfrac12 Ma = ma$$
          - title: Collect the acceleration terms
            text: |
              This gives $mg = (m + \tfrac12 M)a$, so the drum acts like an extra @{M / 2} kg to be dragged along.
              $$a = \frac{(@{m})(9.8)}{@{m} + @{M / 2}} = @{fix(a, 1)}\ \text{m/s}^2$$
        takeaway: Write one equation for the falling mass and one for the wheel, and link them with $a = R\alpha$.
  - id: rolling-and-spinning
    title: Rolling and Angular Momentum
    cards:
      - title: A rolling object has two kinetic energies
        text: |
          A spinning object has rotational kinetic energy $\tfrac12 I\omega^2$. One that rolls both travels and spins:
          $$K = \tfrac12 mv^2 + \tfrac12 I\omega^2$$
          If it rolls **without slipping**, then $\omega = v/R$. The point of contact does not slide, so static friction removes no energy, and mechanical energy is conserved.

          On a downhill roll, whatever goes into spin is not available for forward speed.
      - title: A hoop rolls downhill
        text: |
          A hoop has $I = mR^2$, so its spin energy is
          $$\tfrac12 mR^2\left(\frac{v}{R}\right)^2 = \tfrac12 mv^2$$
          Add the energy of its forward motion, and the total is $mv^2$. After rolling from rest through a drop of 5 m, $mgh = mv^2$ gives
          $$v = \sqrt{(9.8)(5)} = 7\ \text{m/s}$$
          A block that slid down without friction would reach 9.9 m/s, since it has no spin to pay for.
      - title: Angular momentum is conserved
        text: |
          **Angular momentum** is $L = I\omega$. With no net outside torque, it stays the same even if the object changes shape or picks up mass:
          $$I_1\omega_1 = I_2\omega_2$$
          A diver who tucks to a third of her moment of inertia spins three times as fast. Moments of inertia about one axis add, and a small object at radius $r$ brings $mr^2$.

          Kinetic energy need not be conserved. Muscles can add to it, and rubbing surfaces can take it away.
    problems:
      - id: skater-pulls-in
        title: A skater pulls in her arms
        skill: 6
        prompt: |
          A skater spins on frictionless ice. She pulls in her arms, which halves her moment of inertia. What happens to her spin rate and her rotational kinetic energy?
        choice:
          right: The rate doubles and the energy doubles
          wrong:
            - text: The rate doubles and the energy is unchanged
              why: It is angular momentum that is unchanged. She does work in pulling her arms inward, and that adds energy.
            - text: The rate doubles and the energy quadruples
              why: That squares the doubled rate, but forgets that $I$ in $\tfrac12 I\omega^2$ has halved.
            - text: The rate is unchanged and the energy halves
              why: With no torque it is $I\omega$ that stays fixed. The rate holds steady only if her shape does.
        steps:
          - title: Find what cannot change
            text: |
              The ice exerts no torque about her axis, so $I\omega$ is fixed. Halving $I$ must double $\omega$.
          - title: Put both changes into the energy
            text: |
              The moment of inertia brings a factor of one half, and the squared rate brings a factor of 4.
              $$\tfrac12\left(\frac{I}{2}\right)(2\omega)^2 = 2 \cdot \tfrac12 I\omega^2$$
          - title: Account for the extra energy
            text: |
              She pulls her arms inward and they move inward, so her muscles do positive work.
        takeaway: Pulling mass inward keeps the angular momentum but raises the kinetic energy.
      - id: rolling-speed
        title: Speed at the foot of a ramp
        skill: 5
        kind: chain
        variants:
          - {what: ball, n: 2, d: 5, h: 1.4}
          - {what: cylinder, n: 1, d: 2, h: 1.2}
          - {what: ball, n: 2, d: 5, h: 0.6}
        let:
          c: n / d
          k: (1 + c) / 2
          v: sqrt(9.8 * h / k)
        prompt: |
          A solid @{what}, with $I = @{frac(n, d)}mR^2$, starts from rest and rolls without slipping down a ramp. How fast is it moving after a vertical drop of @{h} m? Use $g = 9.8\ \text{m/s}^2$.
        figures:
          - alt: A round object is at the top of a ramp that drops @{h} m.
            diagram: |
              height 130
              polygon 0,0 7,0 0,3 gray
              ground -0.3,0 9,0
              circle 0.43,3.36 0.5 blue fill
              dim 0,0 0,3 "@{h} m" left
        number:
          answer: v
          decimals: 2
          unit: m/s
          slips:
            - value: sqrt(19.6 * h)
              why: That is the speed of a frictionless slide. A rolling @{what} also puts energy into spin.
            - value: sqrt(19.6 * h / c)
              why: That puts all the energy into spin, and leaves none for moving forward.
        verify: 'a = (inv([[1, 1], [n / d, -1]]) * [4.9, 0])[1]; near(integrate(speed(t) = a * t, 0, answer / a), 2 * h)'
        steps:
          - title: Write the spin energy in terms of the speed
            text: |
              Without slipping, $\omega = v/R$, and the radius cancels.
              $$\tfrac12 \cdot @{frac(n, d)}mR^2 \cdot \frac{v^2}{R^2} = @{c / 2}mv^2$$
          - title: Share the potential energy between travel and spin
            text: |
              The forward motion takes another $0.5mv^2$, and nothing is lost.
              $$mgh = (0.5 + @{c / 2})mv^2$$
          - title: Cancel the mass and solve
            text: |
              That leaves $v^2 = gh/@{k}$.
              $$v = \sqrt{\frac{(9.8)(@{h})}{@{k}}} \approx @{fix(v, 2)}\ \text{m/s}$$
        takeaway: A rolling object is slower than a frictionless slider, because part of its energy is in spin.
      - id: downhill-race
        title: A race down a slope
        skill: 5
        prompt: |
          Three objects start from rest together and roll the same distance down one slope, without slipping. Order them as they finish, winner first.

          | Object | Mass | Radius | $I$ |
          |---|---|---|---|
          | Disk | 4 kg | 10 cm | $\tfrac12 mR^2$ |
          | Hoop | 1 kg | 5 cm | $mR^2$ |
          | Ball | 2 kg | 8 cm | $\tfrac25 mR^2$ |
        order:
          - text: The ball
            why: It puts only two sevenths of its energy into spin, the smallest share.
          - text: The disk
            why: A third of its energy goes into spin. Being the heaviest is no help.
          - text: The hoop
            why: All its mass is at the rim, so half of its energy goes into spin.
        steps:
          - title: Write one energy equation for all three
            text: |
              Each has $I = cmR^2$ for some number $c$. With $\omega = v/R$, a drop of $h$ gives
              $$mgh = \tfrac12 mv^2 + \tfrac12 cmv^2$$
          - title: See which properties survive
            text: |
              The radius has already gone, and the mass cancels too. Only the shape is left.
              $$v^2 = \frac{2gh}{1 + c}$$
          - title: Compare the shapes
            text: |
              The ball has $c = 0.4$, the disk 0.5 and the hoop 1. A smaller $c$ is faster at every point on the slope, so it arrives sooner.
        takeaway: A rolling race is decided by shape alone, not by mass or size.
      - id: clay-on-wheel
        title: Clay dropped on a turning wheel
        skill: 6
        kind: chain
        variants:
          - {I: 0.12, n: 60, m: 2, r: 0.2}
          - {I: 0.27, n: 80, m: 1, r: 0.3}
          - {I: 0.24, n: 50, m: 1.5, r: 0.2}
        let:
          J: m * r^2
          w: I * n / (I + J)
        prompt: |
          A horizontal wheel with a moment of inertia of @{I} kg·m² spins freely at @{n} rpm. A small @{m} kg lump of clay drops straight down onto it and sticks, @{r} m from the axis. What is the new spin rate?
        number:
          answer: w
          decimals: 1
          unit: rpm
          slips:
            - value: n * sqrt(I / (I + J))
              why: That conserves kinetic energy, but sticking is an inelastic collision and loses some.
            - value: I * n / (I + m * r)
              why: That adds $mr$ for the clay. A moment of inertia uses the square of the distance.
            - value: I * n / J
              why: That gives all the angular momentum to the clay. The wheel is still turning too.
        verify: near(I * (n - answer), r * m * (answer * r))
        steps:
          - title: Decide what is conserved
            text: |
              The clay falls parallel to the axis, so it brings no angular momentum about it. No outside torque acts about that axis, so $I_1\omega_1 = I_2\omega_2$.
          - title: Find the new moment of inertia
            text: |
              The clay is a point mass, and adds $mr^2$ to the wheel's value.
              $$\begin{aligned} I_2 &= @{I} + (@{m})(@{r})^2 \\ &= @{I + J}\ \text{kg}\cdot\text{m}^2 \end{aligned}$$
          - title: Scale the spin rate
            text: |
              A conversion to rad/s would appear on both sides, so rpm can stay.
              $$\omega_2 = \frac{(@{I})(@{n})}{@{I + J}} = @{w}\ \text{rpm}$$
        takeaway: When something sticks to a spinning object, add the moments of inertia and keep the angular momentum.
      - id: walk-inward
        title: Walking in on a merry-go-round
        skill: 6
        kind: chain
        variants:
          - {I: 200, m: 40, R: 2, r: 1, w: 1.2}
          - {I: 150, m: 40, R: 1.5, r: 0.5, w: 1.6}
          - {I: 250, m: 50, R: 2, r: 1, w: 0.9}
        let:
          I1: I + m * R^2
          I2: I + m * r^2
        prompt: |
          An empty merry-go-round has a moment of inertia of @{I} kg·m². It turns freely at @{w} rad/s with a @{m} kg child standing @{R} m from the axis. She moves in and stands @{r} m from the axis. Treating her as a point mass, what is the new angular velocity?
        choice:
          show: '@{fix(it, 2)} rad/s'
          right: {value: w * I1 / I2}
          wrong:
            - value: w * R^2 / r^2
              why: That counts only the child. The platform must speed up with her, and its moment of inertia does not shrink.
            - value: w * sqrt(I1 / I2)
              why: That keeps the kinetic energy fixed, but she does work as she moves inward.
            - value: w * I2 / I1
              why: That turns the ratio over. A smaller moment of inertia needs a faster spin to keep $I\omega$ the same.
        verify: near(I * (answer - w), m * R * (w * R) - m * r * (answer * r))
        steps:
          - title: Choose a system with no outside torque
            text: |
              The child and the platform push on each other, so neither keeps its own angular momentum. Together they do.
          - title: Find the total moment of inertia before and after
            text: |
              Only the child's part, $mr^2$, changes. In kg·m²,
              $$\begin{aligned} I_1 &= @{I} + (@{m})(@{R})^2 = @{I1} \\ I_2 &= @{I} + (@{m})(@{r})^2 = @{I2} \end{aligned}$$
          - title: Keep the product the same
            text: |
              From $I_1\omega_1 = I_2\omega_2$, the spin rises as the moment of inertia falls.
              $$\omega_2 = \frac{(@{I1})(@{w})}{@{I2}} = @{w * I1 / I2}\ \text{rad/s}$$
        takeaway: Conserve the angular momentum of the whole turning system, including the parts that do not move in or out.
      - id: roll-onto-ice
        title: Rolling up a rough hill and an icy one
        skill: 5
        kind: chain
        variants:
          - {H: 60}
          - {H: 90}
          - {H: 42}
        prompt: |
          A solid cylinder, with $I = \tfrac12 mR^2$, rolls without slipping along level ground. On a rough hill, where it never slips, it rises @{H} cm before it stops. How high would it rise if it rolled at the same speed onto a **frictionless** hill?
        choice:
          show: '@{fix(it, 0)} cm'
          right: {value: 2 * H / 3}
          wrong:
            - value: H
              why: The energy is the same, but without friction nothing can slow the spin, so that part never becomes height.
            - value: 1.5 * H
              why: That assumes that friction holds the cylinder back. Here static friction points uphill, turning spin into height.
            - value: H / 3
              why: That is the height that the spin energy is worth. It is the energy of forward motion that gets used.
        verify: 'v = sqrt(2 * (4.9 / 1.5) * 2 * H / 100); near(answer, 50 * integrate(speed(t) = v - 4.9 * t, 0, v / 4.9))'
        steps:
          - title: Split the cylinder's kinetic energy
            text: |
              Forward motion holds $\tfrac12 mv^2$. With $\omega = v/R$, spin holds $\tfrac14 mv^2$. So two thirds of the total is in travel, and one third is in spin.
          - title: See what each hill can convert
            text: |
              On the rough hill, the spin stops along with the travel, so all the energy becomes height. On the frictionless hill there is no torque about the center, so the cylinder is still spinning just as fast at the top.
          - title: Scale the height
            text: |
              Height is proportional to the energy converted, which is now only the travel share.
              $$h = \frac{2}{3} \times @{H} = @{2 * H / 3}\ \text{cm}$$
        takeaway: It takes a torque from friction to trade spin energy for height.
