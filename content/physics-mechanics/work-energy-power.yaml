skills:
  - Find the work done by a force at any angle to the motion
  - Use the work-energy theorem to find a speed
  - Work out gravitational and elastic potential energy
  - Predict a speed or height when mechanical energy is conserved
  - Account for the mechanical energy that friction removes
  - Find the power and efficiency of a motor that lifts a load
lessons:
  - id: work-and-kinetic-energy
    title: Work and Kinetic Energy
    cards:
      - title: Work needs force along the motion
        text: |
          A constant force $F$ acting over a displacement $d$ does **work**, measured in joules (J):
          $$W = Fd\cos\theta$$
          Here $\theta$ is the angle between the force and the displacement. Work is positive when the force helps the motion, negative when it opposes it, and zero when it is perpendicular.

          If a force along the path varies, its work is the **area** under the force-position graph.
        figures:
          - alt: A force F pulls a block at an angle θ above its horizontal displacement d.
            diagram: |
              height 120
              ground -1.5,0 7,0
              block 0,0 1.6 1.2 resting
              point A 0.8,0.6 hidden
              arrow A A+5.5,0 "d" gray
              arrow A A+3<35 "F" blue
              angle A+3,0 A A+3<35 "θ"
      - title: Net work changes kinetic energy
        text: |
          A moving object has **kinetic energy**, which has no direction:
          $$K = \tfrac12 mv^2$$
          Add up the work done by every force on the object, keeping the signs. The **work-energy theorem** says that this net work is the change in kinetic energy:
          $$W_\text{net} = K_f - K_i$$
          It links force and distance directly to speed, so you never need the time.
      - title: From work to speed
        text: |
          A 4 kg cart rolls at 1 m/s, so it has $\tfrac12(4)(1)^2 = 2$ J. A net forward force of 8 N then acts for 2 m and does 16 J of work.

          The cart now has $2 + 16 = 18$ J. Solving $K = \tfrac12 mv^2$ for the speed gives
          $$v = \sqrt{\frac{2(18)}{4}} = 3\ \text{m/s}$$
          Notice that we added energies, not speeds.
    problems:
      - id: suitcase-work
        title: Pulling a suitcase
        skill: 1
        variants:
          - {F: 40, q: 50, d: 25}
          - {F: 30, q: 35, d: 20}
          - {F: 25, q: 55, d: 60}
        let:
          Fx: F * cosd(q)
        prompt: |
          A traveler pulls a suitcase @{d} m along a level floor. Her @{F} N pull is directed @{q}° above the horizontal. How much work does she do on the suitcase?
        number:
          answer: Fx * d
          decimals: 0
          unit: J
          slips:
            - value: F * d
              why: That counts the whole pull, but its upward part does no work on a suitcase that does not rise.
            - value: F * d * sind(q)
              why: Sine gives the upward part of the pull. Work uses the part along the floor.
        verify: near(answer, dot([F * sind(90 - q), F * sind(q)], [d, 0]))
        steps:
          - title: Compare the force's direction with the motion's
            text: |
              The suitcase moves horizontally, so only the horizontal part of the pull does work. That part is next to the @{q}° angle.
          - title: Find the part of the pull along the floor
            text: |
              The side next to an angle takes the cosine.
              $$@{F}\cos @{q}^\circ \approx @{fix(Fx, 2)}\ \text{N}$$
          - title: Multiply by the distance moved
            text: |
              Each newton along the floor does one joule of work for every meter.
              $$W = (@{fix(Fx, 2)})(@{d}) \approx @{fix(Fx * d, 0)}\ \text{J}$$
        takeaway: Only the component of a force along the displacement does work.
      - id: signs-of-work
        title: Work by each force on a ramp
        skill: 1
        prompt: |
          A barrel slides down a rough, fixed ramp. Match each force on it to the work that the force does.
        match:
          - left: Weight
            right: Positive work
            why: The barrel gets lower, so part of its displacement is along its weight.
          - left: Normal force
            right: Zero work
            why: It points straight out of the ramp, at 90° to the sliding.
          - left: Friction
            right: Negative work
            why: It points up the ramp, at 180° to the sliding.
        steps:
          - title: Measure each force's angle from the displacement
            text: |
              The displacement points down the ramp. The weight is less than 90° from that direction, the normal force is at exactly 90°, and friction is at 180°.
          - title: Let the cosine give the sign
            text: |
              In $W = Fd\cos\theta$, the sizes $F$ and $d$ are positive. The cosine is positive below 90°, zero at 90° and $-1$ at 180°.
          - title: Check against what each force does to the speed
            text: |
              Gravity speeds the barrel up and friction holds it back. The normal force only keeps it on the surface, however large that force is.
        takeaway: The sign of work tells whether a force feeds energy into the motion or drains it.
      - id: pushed-sled-speed
        title: Speed after a push against friction
        skill: 2
        kind: chain
        variants:
          - {m: 20, u: 2, F: 70, f: 30, d: 6}
          - {m: 12, u: 3, F: 50, f: 20, d: 5}
          - {m: 30, u: 2, F: 90, f: 45, d: 4}
        let:
          W: (F - f) * d
          K0: m * u^2 / 2
          v: sqrt(2 * (K0 + W) / m)
        prompt: |
          A @{m} kg sled is moving at @{u} m/s over level snow. Over the next @{d} m, it is pushed forward with @{F} N while friction resists with @{f} N. What is its speed at the end of that stretch?
        number:
          answer: v
          decimals: 2
          unit: m/s
          slips:
            - value: sqrt(2 * W / m)
              why: That takes the net work as the whole final energy. The sled already had @{K0} J.
            - value: u + sqrt(2 * W / m)
              why: That turns the work into a speed and adds the two speeds. It is the energies that add.
            - value: sqrt(2 * (K0 + F * d) / m)
              why: That counts only the push. Friction's negative work takes some of the energy back.
        verify: 'a = (F - f) / m; near(integrate(speed(t) = u + a * t, 0, (answer - u) / a), d)'
        steps:
          - title: Add up the work done on the sled
            text: |
              The push does positive work and friction negative. The vertical forces do none.
              $$W = (@{F} - @{f})(@{d}) = @{W}\ \text{J}$$
          - title: Add it to the energy already there
            text: |
              Net work gives the change in kinetic energy, so we need the starting value.
              $$\begin{aligned} K_i &= \tfrac12(@{m})(@{u})^2 = @{K0}\ \text{J} \\ K_f &= @{K0} + @{W} = @{K0 + W}\ \text{J} \end{aligned}$$
          - title: Turn the final energy into a speed
            text: |
              Rearrange $K = \tfrac12 mv^2$ as $v = \sqrt{2K/m}$.
              $$v = \sqrt{\frac{2(@{K0 + W})}{@{m}}} \approx @{fix(v, 2)}\ \text{m/s}$$
        takeaway: Add the net work to the starting kinetic energy, and only then solve for speed.
      - id: same-push-two-carts
        title: The same push on unequal carts
        skill: 2
        prompt: |
          Two carts start from rest on a level, frictionless track. One has four times the mass of the other. Each is pushed with the same force over the same **distance**. Compared with the light cart, what does the heavy cart end up with?
        choice:
          right: Equal kinetic energy, half the speed
          wrong:
            - text: Equal kinetic energy, a quarter of the speed
              why: Four times the mass leaves a quarter of $v^2$. The speed itself is the square root of that.
            - text: Twice the kinetic energy, half the speed
              why: The heavy cart is pushed for twice as long, but work depends on distance, not on time.
            - text: Four times the kinetic energy, equal speed
              why: Reaching the same speed would take four times the work, and both carts get the same work.
        steps:
          - title: Compare the work done on each cart
            text: |
              Work is force times distance, and both are the same for the two carts. Mass does not enter.
          - title: Compare the kinetic energies
            text: |
              Both start from zero and receive the same work, so they finish with equal kinetic energy.
          - title: See what that means for speed
            text: |
              Call the light cart's speed $v$ and the heavy cart's $u$.
              $$\tfrac12(4m)u^2 = \tfrac12 mv^2$$
              So $u^2 = v^2/4$, and $u = v/2$.
        takeaway: Equal net forces over equal distances give equal kinetic energies, whatever the masses.
      - id: fading-force
        title: Speed from a force-position graph
        skill: 2
        kind: chain
        variants:
          - {m: 3, F: 12, a: 2, b: 6}
          - {m: 4, F: 8, a: 3, b: 5}
          - {m: 2, F: 16, a: 1, b: 4}
        let:
          A: F * a
          B: F * (b - a) / 2
          v: sqrt(2 * (A + B) / m)
        prompt: |
          A @{m} kg cart starts from rest at $x = 0$. The graph shows the net force on it along the track. How fast is it moving at $x = @{b}$ m?
        figures:
          - alt: The force holds at @{F} N from 0 to @{a} m, then falls steadily to zero at @{b} m.
            plot: |
              x 0..6 "x (m)" step=1
              y 0..20 "F (N)" step=4
              line 0,@{F} @{a},@{F} @{b},0
        choice:
          show: '@{fix(it, 1)} m/s'
          right: {value: v}
          wrong:
            - value: sqrt(2 * F * b / m)
              why: That keeps the force at @{F} N for the whole distance, though it fades after @{a} m.
            - value: sqrt(2 * A / m)
              why: That is the speed at @{a} m. A fading force still points forward, so the cart keeps gaining speed.
            - value: '0'
              why: The force is zero there, which means that the cart has stopped speeding up, not that it has stopped.
        verify: near(answer^2, 2 * integrate(acc(x) = F / m * min(1, (b - x) / (b - a)), 0, b))
        steps:
          - title: Read the work from the graph
            text: |
              The force varies, so its work is the area under the line: a rectangle and then a triangle.
              $$\begin{aligned} (@{a})(@{F}) &= @{A}\ \text{J} \\ \tfrac12(@{b - a})(@{F}) &= @{B}\ \text{J} \end{aligned}$$
          - title: Find the kinetic energy gained
            text: |
              Both areas are above the axis, and the cart began with no kinetic energy.
              $$K = @{A} + @{B} = @{A + B}\ \text{J}$$
          - title: Solve for the cart's speed
            text: |
              Set that equal to $\tfrac12 mv^2$, double it and divide by the mass.
              $$v = \sqrt{\frac{2(@{A + B})}{@{m}}} \approx @{fix(v, 1)}\ \text{m/s}$$
        takeaway: The work-energy theorem handles a changing force, where the constant-acceleration equations fail.
  - id: stored-energy
    title: Storing and Trading Energy
    cards:
      - title: Two ways to store energy
        text: |
          Raising a mass through a **vertical** height $h$ stores gravitational potential energy, whatever path it takes. You may put $h = 0$ wherever is convenient.
          $$U_g = mgh$$
          A spring stretched or compressed by $x$ from its natural length pushes back with $F = kx$, where $k$ is its **spring constant** in N/m. The force builds from zero, so it averages $\tfrac12 kx$, and the energy stored is
          $$U_s = \tfrac12 kx^2$$
      - title: Mechanical energy is conserved
        text: |
          **Mechanical energy** is kinetic plus potential energy. If only gravity and springs do work, the total stays the same:
          $$K_i + U_i = K_f + U_f$$
          The normal force from a fixed, frictionless track does no work, because it is perpendicular to the motion. Nor does the tension in a pendulum's string. So you can compare two moments directly, and ignore the shape of the path between them.
      - title: Trading speed for height
        text: |
          A skateboarder coasts into a curved ramp at 7 m/s. How high does she get?

          At the bottom, all her energy is kinetic. At her highest point she stops for an instant, so it is all potential: $\tfrac12 mv^2 = mgh$. The mass cancels, leaving
          $$h = \frac{7^2}{2(9.8)} = 2.5\ \text{m}$$
          Neither her mass nor the ramp's steepness matters.
    problems:
      - id: ramp-potential
        title: Energy gained on a loading ramp
        skill: 3
        variants:
          - {m: 25, L: 4, q: 20}
          - {m: 40, L: 6, q: 15}
          - {m: 35, L: 3, q: 25}
        let:
          h: L * sind(q)
        prompt: |
          A @{m} kg crate is pushed @{L} m along a ramp that rises at @{q}° to the horizontal. How much gravitational potential energy does it gain? Use $g = 9.8\ \text{m/s}^2$.
        number:
          answer: m * 9.8 * h
          decimals: 0
          unit: J
          slips:
            - value: m * 9.8 * L
              why: That uses the length of the ramp. Potential energy depends only on the vertical rise.
            - value: m * 9.8 * L * cosd(q)
              why: Cosine gives the horizontal run of the ramp, and moving sideways stores no energy.
        verify: near(answer, -integrate(pull(s) = m * 9.8 * cosd(90 + q), 0, L))
        steps:
          - title: Find the vertical rise
            text: |
              The ramp is the hypotenuse of a right triangle, and the rise is opposite the @{q}° angle.
              $$h = @{L}\sin @{q}^\circ \approx @{fix(h, 3)}\ \text{m}$$
          - title: Multiply the weight by that rise
            text: |
              The crate weighs $(@{m})(9.8) = @{m * 9.8}$ N.
              $$\Delta U = (@{m * 9.8})(@{fix(h, 3)}) \approx @{fix(m * 9.8 * h, 0)}\ \text{J}$$
          - title: Check with the work done against gravity
            text: |
              Gravity pulls down the ramp with $mg\sin\theta \approx @{fix(m * 9.8 * sind(q), 1)}$ N. Matching that force for @{L} m takes the same @{fix(m * 9.8 * h, 0)} J.
        takeaway: A ramp reduces the force needed to raise a load, but not the energy stored.
      - id: stretch-further
        title: Stretching a spring farther
        skill: 3
        variants:
          - {k: 200, a: 10, b: 30}
          - {k: 400, a: 5, b: 20}
          - {k: 500, a: 20, b: 30}
        let:
          U1: k * (a / 100)^2 / 2
          U2: k * (b / 100)^2 / 2
        prompt: |
          An exercise spring with $k = @{k}$ N/m is already stretched @{a} cm beyond its natural length. How much **more** energy does it store when the stretch is increased to @{b} cm?
        number:
          answer: U2 - U1
          unit: J
          slips:
            - value: k * ((b - a) / 100)^2 / 2
              why: That squares the extra @{b - a} cm, as if the spring began relaxed. It was already pulling back.
            - value: U2
              why: That is the total at @{b} cm. Some of it was stored before the extra stretch.
        verify: near(answer, integrate(force(x) = k * x, a / 100, b / 100))
        steps:
          - title: Find the energy at the first stretch
            text: |
              In $U = \tfrac12 kx^2$, the stretch is measured from the natural length, in meters.
              $$U_1 = \tfrac12(@{k})(@{a / 100})^2 = @{U1}\ \text{J}$$
          - title: Find the energy at the second stretch
            text: |
              Measure from the natural length again, not from the first position.
              $$U_2 = \tfrac12(@{k})(@{b / 100})^2 = @{U2}\ \text{J}$$
          - title: Subtract the energies
            text: |
              The extra is $@{U2} - @{U1} = @{U2 - U1}$ J. As a check, the force grows from @{k * a / 100} N to @{k * b / 100} N, and its average times the distance is
              $$(@{k * (a + b) / 200})(@{(b - a) / 100}) = @{U2 - U1}\ \text{J}$$
        takeaway: For a change in spring energy, square each stretch first and subtract afterward.
      - id: three-throws
        title: Three throws from a balcony
        skill: 4
        prompt: |
          Three identical balls leave a balcony at the same speed. One is thrown upward at an angle, one horizontally, and one straight down. Ignoring air resistance, which hits the level ground at the greatest speed?
        choice:
          right: All three hit equally fast
          wrong:
            - text: The one thrown upward
              why: It falls from a greater height, but it paid for that height with its own kinetic energy.
            - text: The one thrown horizontally
              why: It lands with the most sideways velocity, but with the least downward velocity, and the total is no greater.
            - text: The one thrown straight down
              why: It lands soonest, but gravity's work depends on the height lost, not on the time taken.
        steps:
          - title: Compare the energies at launch
            text: |
              Kinetic energy depends on speed and not on direction. The balls have equal masses, speeds and heights, so they start with equal mechanical energy.
          - title: Compare the energy that each gains
            text: |
              Each ends a height $h$ below the balcony, so each turns $mgh$ into kinetic energy, whatever its path.
              $$\tfrac12 mv^2 = \tfrac12 mv_0^2 + mgh$$
          - title: Look for the angle in the result
            text: |
              Solving gives $v = \sqrt{v_0^2 + 2gh}$, with no angle in it. The balls land at different times and places, but at one speed.
        takeaway: Energy fixes the landing speed, but says nothing about the direction or the time.
      - id: coaster-second-hill
        title: Over the second hill
        skill: 4
        kind: chain
        variants:
          - {u: 5, H: 30, h: 18}
          - {u: 4, H: 25, h: 10}
          - {u: 6, H: 28, h: 20}
        let:
          v: sqrt(u^2 + 19.6 * (H - h))
        prompt: |
          A roller coaster car passes over a hill @{H} m high at @{u} m/s. It coasts without friction to the top of a second hill, @{h} m high. How fast is it moving there? Use $g = 9.8\ \text{m/s}^2$.
        figures:
          - alt: A track runs from a hilltop @{H} m high, through a dip, to a hilltop @{h} m high.
            diagram: |
              height 150
              ground -12,0 68,0
              curve -12,@{H * 0.75} 0,@{H} 30,4 52,@{h} 66,@{h * 0.6} blue
              line 0,0 0,@{H} "@{H} m" dashed gray left
              line 52,0 52,@{h} "@{h} m" dashed gray right
              point 0,@{H + 1}
              arrow 2,@{H + 2} 12,@{H + 2} "@{u} m/s" orange
        number:
          answer: v
          decimals: 1
          unit: m/s
          slips:
            - value: sqrt(19.6 * (H - h))
              why: That starts the car from rest. It already has kinetic energy on the first hill.
            - value: u + sqrt(19.6 * (H - h))
              why: That adds the starting speed after taking the root. Energies add, so the squares of the speeds do.
            - value: sqrt(u^2 + 19.6 * H)
              why: That would be its speed at ground level. Climbing the second hill takes some of it back.
        verify: near(answer, ode(f(y, w) = 9.8 / w, 0, u, H - h), 0.0001)
        steps:
          - title: Equate the energies on the two hilltops
            text: |
              The car has both speed and height at each. The dip between them does not matter.
              $$\tfrac12 mv^2 + mgh_2 = \tfrac12 mv_0^2 + mgh_1$$
          - title: Isolate the square of the speed
            text: |
              Cancel $m$ and double each term, so that $v^2 = v_0^2 + 2g(h_1 - h_2)$. The net drop is @{H - h} m.
              $$v^2 = @{u}^2 + 2(9.8)(@{H - h}) = @{v^2}$$
          - title: Take the root
            text: |
              The car is lower than it was, so expect more than @{u} m/s.
              $$v = \sqrt{@{v^2}} \approx @{fix(v, 1)}\ \text{m/s}$$
        takeaway: Without friction, only the net drop in height changes the square of the speed.
      - id: spring-launcher
        title: A ball fired upward by a spring
        skill: 4
        kind: chain
        variants:
          - {k: 300, c: 8, gm: 50}
          - {k: 450, c: 6, gm: 30}
          - {k: 250, c: 10, gm: 40}
        let:
          U: k * (c / 100)^2 / 2
          h: U / (gm / 1000 * 9.8)
        prompt: |
          A @{gm} g ball sits on a light vertical spring with $k = @{k}$ N/m. The spring is held @{c} cm shorter than its natural length, then released. How high above its starting point does the ball rise? Use $g = 9.8\ \text{m/s}^2$ and ignore air resistance.
        number:
          answer: h
          decimals: 2
          unit: m
          slips:
            - value: 2 * h
              why: That drops the $\tfrac12$, as if the spring kept its full force while it extended.
            - value: h * 100 / c
              why: That leaves the compression unsquared. Half of $kx$ is the spring's average force, not its energy.
            - value: h + c / 100
              why: That adds the compression on top. The height in $mgh$ is already measured from the starting point.
        verify: near(integrate(push(y) = k * (c / 100 - y), 0, c / 100), integrate(pull(y) = gm * 0.0098, 0, answer))
        steps:
          - title: Choose two moments when the ball is at rest
            text: |
              At release and at the peak there is no kinetic energy. Measuring height from the start, all the spring's energy becomes gravitational.
              $$\tfrac12 kx^2 = mgh$$
          - title: Find the energy in the spring
            text: |
              The compression of @{c} cm is @{c / 100} m.
              $$U_s = \tfrac12(@{k})(@{c / 100})^2 = @{U}\ \text{J}$$
          - title: Divide by the ball's weight
            text: |
              Its mass is @{gm / 1000} kg, and each meter of rise costs $mg$ joules.
              $$h = \frac{@{U}}{(@{gm / 1000})(9.8)} \approx @{fix(h, 2)}\ \text{m}$$
        takeaway: Go straight from the first store of energy to the last, and skip the speeds in between.
      - id: rope-swing
        title: Speed at the bottom of a swing
        skill: 4
        kind: chain
        variants:
          - {L: 6, q: 40}
          - {L: 4, q: 35}
          - {L: 5, q: 50}
        let:
          h: L * (1 - cosd(q))
          v: sqrt(19.6 * h)
        prompt: |
          A girl on a light rope @{L} m long starts from rest with the rope taut, @{q}° from the vertical. How fast is she moving at the lowest point? Treat her as a point mass, ignore air resistance, and use $g = 9.8\ \text{m/s}^2$.
        figures:
          - alt: A rope of @{L} m hangs at @{q}° from the vertical. A dashed arc leads from its end to the lowest point.
            diagram: |
              height 160
              ground -1.5,0 1.5,0 above
              line 0,0 0,-5 dashed gray
              line 0,0 5<@{270 - q} "@{L} m" above-left
              arc 0,0 5 @{270 - q}..270 dashed gray
              angle 5<@{270 - q} 0,0 0,-5 "@{q}°"
              circle 5<@{270 - q} 0.25 blue fill
        number:
          answer: v
          decimals: 2
          unit: m/s
          slips:
            - value: sqrt(19.6 * L * cosd(q))
              why: That uses her starting depth below the pivot as the drop. The drop is what remains of the rope's length.
            - value: sqrt(19.6 * L)
              why: That drops her by the whole length of the rope, as if it had started horizontal.
            - value: sqrt(19.6 * L * sind(q))
              why: That uses her sideways distance from the lowest point. Only the vertical drop releases energy.
        verify: near(answer^2 / 2, integrate(along(s) = 9.8 * sin(s / L), 0, L * q * pi / 180))
        steps:
          - title: Find how far below the pivot she starts
            text: |
              The rope is a hypotenuse, and the vertical leg is next to the angle.
              $$@{L}\cos @{q}^\circ \approx @{fix(L - h, 3)}\ \text{m}$$
          - title: Find the height that she loses
            text: |
              At the bottom she is the full @{L} m below the pivot.
              $$h = @{L} - @{fix(L - h, 3)} = @{fix(h, 3)}\ \text{m}$$
          - title: Trade that height for speed
            text: |
              The rope pulls at right angles to her path and does no work, so $\tfrac12 mv^2 = mgh$.
              $$v = \sqrt{2(9.8)(@{fix(h, 3)})} \approx @{fix(v, 2)}\ \text{m/s}$$
        takeaway: A pendulum released at angle $\theta$ drops by $L(1 - \cos\theta)$.
  - id: losses-and-power
    title: Losses and Power
    cards:
      - title: Friction makes thermal energy
        text: |
          Friction and air resistance turn mechanical energy into thermal energy. A steady resisting force $f$ removes $fd$, where $d$ is the **length of the path**.
          $$K_i + U_i = K_f + U_f + fd$$
          For sliding on level ground, $f = \mu_k mg$.

          A pine cone falls 10 m, giving up 5 J of potential energy, but lands with only 4 J of kinetic energy. The air took 1 J, so its average force was $1/10 = 0.1$ N.
      - title: Power is a rate
        text: |
          **Power** is the energy transferred each second. Its unit, the watt (W), is one joule per second.
          $$P = \frac{E}{t}$$
          A force $F$ along the motion moves its load $v$ meters each second, so its power is also
          $$P = Fv$$
          When a load rises at a steady speed, its kinetic energy does not change, and all the useful power goes into height.
      - title: Efficiency compares out with in
        text: |
          No motor turns all its input into useful work.
          $$\text{efficiency} = \frac{\text{useful output}}{\text{total input}}$$
          A hoist raises 50 kg through 4 m in 10 s. The load gains $(50)(9.8)(4) = 1960$ J, so the useful power is 196 W. If the hoist draws 280 W, its efficiency is $196/280 = 0.7$, or 70%. The input is always the larger number.
    problems:
      - id: playground-slide
        title: Energy lost on a slide
        skill: 5
        variants:
          - {m: 25, h: 2.4, v: 4}
          - {m: 30, h: 3, v: 5}
          - {m: 20, h: 2, v: 3}
        let:
          U: m * 9.8 * h
          K: m * v^2 / 2
        prompt: |
          A @{m} kg child starts from rest and goes down a slide that drops @{h} m. He reaches the bottom at @{v} m/s. How much mechanical energy has become thermal energy? Use $g = 9.8\ \text{m/s}^2$.
        number:
          answer: U - K
          decimals: 0
          unit: J
          slips:
            - value: K
              why: That is the kinetic energy that he still has, not the part that went missing.
            - value: U
              why: That is all the potential energy released. Some of it survives as kinetic energy.
        verify: 'L = 2 * h; a = 9.8 * h / L - answer / (L * m); near(2 * a * L, v^2)'
        steps:
          - title: Find the mechanical energy at the top
            text: |
              He is at rest, so it is all potential. Measure height from the bottom of the slide.
              $$U = (@{m})(9.8)(@{h}) = @{U}\ \text{J}$$
          - title: Find the mechanical energy at the bottom
            text: |
              His height is now zero, so it is all kinetic.
              $$K = \tfrac12(@{m})(@{v})^2 = @{K}\ \text{J}$$
          - title: Find the shortfall
            text: |
              Total energy is conserved, so what is missing has warmed the slide, his clothes and the air.
              $$@{U} - @{K} = @{U - K}\ \text{J}$$
        takeaway: You can find friction's share of the energy by subtraction, without knowing the force.
      - id: rank-hoists
        title: Comparing four hoists
        skill: 6
        prompt: |
          Four hoists each raise a load at a steady speed. Order them by useful power, lowest first.

          | Hoist | Weight | Height | Time |
          |---|---|---|---|
          | P | 600 N | 5 m | 10 s |
          | Q | 200 N | 6 m | 3 s |
          | R | 900 N | 8 m | 60 s |
          | S | 300 N | 12 m | 18 s |
        order:
          - text: Hoist R
            why: It does the most work, but spreads it over a whole minute, for only 120 W.
          - text: Hoist S
            why: It does half of R's work in less than a third of the time, for 200 W.
          - text: Hoist P
            why: It does a little less work than S in much less time, for 300 W.
          - text: Hoist Q
            why: It does the least work, but so quickly that it delivers 400 W.
        verify: 900 * (8 / 60) < 300 * (12 / 18) and 300 * (12 / 18) < 600 * (5 / 10) and 600 * (5 / 10) < 200 * (6 / 3)
        steps:
          - title: Find the work that each hoist does
            text: |
              At a steady speed the lifting force equals the weight, so the work is weight times height. P does 3000 J, Q does 1200 J, R does 7200 J and S does 3600 J.
          - title: Divide each by its time
            text: |
              Power counts the joules in one second.
              $$\begin{aligned} P_P &= 3000/10 = 300\ \text{W} \\ P_Q &= 1200/3 = 400\ \text{W} \\ P_R &= 7200/60 = 120\ \text{W} \\ P_S &= 3600/18 = 200\ \text{W} \end{aligned}$$
          - title: Rank the rates
            text: |
              From lowest to highest they run R, S, P, Q. Here that is the exact reverse of ranking them by work.
        takeaway: The machine that does the most work is not always the most powerful.
      - id: winch-efficiency
        title: How efficient a winch is
        skill: 6
        kind: chain
        variants:
          - {m: 150, v: 0.5, P: 1.2}
          - {m: 250, v: 0.6, P: 2.0}
          - {m: 400, v: 0.3, P: 1.5}
        let:
          out: m * 9.8 * v
        prompt: |
          An electric winch draws @{P} kW while raising a @{m} kg load at a steady @{v} m/s. What is its efficiency, as a percentage? Use $g = 9.8\ \text{m/s}^2$.
        number:
          answer: out / (10 * P)
          decimals: 1
          unit: '%'
          slips:
            - value: m * v / (10 * P)
              why: That uses the mass as the force. The cable must pull with the weight, $mg$.
            - value: 100000 * P / out
              why: That is input over output. An efficiency cannot be more than 100%.
            - value: 100 - out / (10 * P)
              why: That is the share that is wasted, not the share that lifts the load.
        verify: 'useful = answer / 100 * P * 1000 * 60; near(useful / (m * 9.8), v * 60)'
        steps:
          - title: Find the force in the cable
            text: |
              The speed is steady, so the cable just balances the weight.
              $$F = (@{m})(9.8) = @{m * 9.8}\ \text{N}$$
          - title: Find the useful power
            text: |
              That force moves the load @{v} m every second.
              $$P = Fv = (@{m * 9.8})(@{v}) = @{out}\ \text{W}$$
          - title: Compare it with the input
            text: |
              Both must be in one unit, and @{P} kW is @{P * 1000} W.
              $$\frac{@{out}}{@{P * 1000}} \approx @{fix(out / (10 * P), 1)}\%$$
        takeaway: The useful power in steady lifting is weight times speed.
      - id: ramp-then-rough
        title: Sliding out onto a rough floor
        skill: 5
        kind: chain
        variants:
          - {h: 1.2, u: 0.3}
          - {h: 1.5, u: 0.25}
          - {h: 1.4, u: 0.4}
        prompt: |
          A box is released from rest, @{h} m above the floor, on a frictionless curved ramp. It slides out onto the level floor, where the coefficient of kinetic friction is @{u}. How far along the floor does it slide?
        figures:
          - alt: A box starts @{h} m up a smooth curved ramp that levels out onto a rough floor.
            diagram: |
              height 130
              arc 3,3 3 180..270 blue
              ground 3,0 10,0
              block 0.35,3 0.7 0.7
              dim 0,0 0,3 "@{h} m" left
              text 2.2,1.5 "smooth"
              text 7,0.6 "rough"
        choice:
          show: '@{fix(it, 2)} m'
          right: {value: h / u}
          wrong:
            - value: h * u
              why: That multiplies by the coefficient, which would make a rougher floor give a longer slide.
            - value: 2 * h / u
              why: That finds $v^2 = 2gh$ and then drops the $\tfrac12$ from the kinetic energy.
            - value: 9.8 * h / u
              why: That takes friction as $\mu_k m$. The normal force is $mg$, so $g$ cancels.
        verify: 'v = sqrt(19.6 * h); near(answer, integrate(speed(t) = v - u * 9.8 * t, 0, v / (u * 9.8)))'
        steps:
          - title: Compare the very start with the very end
            text: |
              The box is at rest both times, so kinetic energy drops out. Friction must remove all the potential energy, $mgh$.
          - title: Write the energy that friction removes
            text: |
              On the level floor, friction is $\mu_k mg$, and it acts over the distance $d$.
              $$mgh = \mu_k mg\,d$$
          - title: Cancel and solve
            text: |
              The weight is on both sides: a heavier box brings more energy, but also meets more friction.
              $$d = \frac{h}{\mu_k} = \frac{@{h}}{@{u}} = @{h / u}\ \text{m}$$
        takeaway: From rest to rest, the potential energy lost equals friction times distance.
      - id: ski-run-resistance
        title: The average resistance on a skier
        skill: 5
        kind: chain
        variants:
          - {m: 60, L: 200, h: 40, u: 5, v: 20}
          - {m: 70, L: 150, h: 30, u: 6, v: 18}
          - {m: 50, L: 120, h: 25, u: 4, v: 16}
        let:
          K0: m * u^2 / 2
          U: m * 9.8 * h
          K: m * v^2 / 2
          lost: K0 + U - K
        prompt: |
          A @{m} kg skier enters a slope at @{u} m/s. She coasts @{L} m along it, losing @{h} m of height, and leaves it at @{v} m/s. What is the average resisting force from the snow and air together? Use $g = 9.8\ \text{m/s}^2$.
        number:
          answer: lost / L
          decimals: 1
          unit: N
          slips:
            - value: lost / h
              why: That divides by the height. Resistance acts along the whole @{L} m of the path.
            - value: (U - K) / L
              why: That leaves out the kinetic energy that she had on entering the slope.
            - value: (U - m * (v - u)^2 / 2) / L
              why: That squares the change in speed. Find each kinetic energy separately, then subtract.
        verify: 'a = 9.8 * h / L - answer / m; near((u + v) / 2 * (v - u) / a, L)'
        steps:
          - title: Total her mechanical energy at the top
            text: |
              She has both speed and height there, measuring from the foot of the slope.
              $$\begin{aligned} K_i &= \tfrac12(@{m})(@{u})^2 = @{commas(K0)}\ \text{J} \\ U_i &= (@{m})(9.8)(@{h}) = @{commas(U)}\ \text{J} \end{aligned}$$
              Together they make @{commas(K0 + U)} J.
          - title: Find how much is missing at the bottom
            text: |
              Only kinetic energy remains.
              $$K_f = \tfrac12(@{m})(@{v})^2 = @{commas(K)}\ \text{J}$$
              $$@{commas(K0 + U)} - @{commas(K)} = @{commas(lost)}\ \text{J}$$
          - title: Spread the loss along the path
            text: |
              The loss equals $fd$, where $d$ is the distance skied.
              $$f = \frac{@{commas(lost)}\ \text{J}}{@{L}\ \text{m}} \approx @{fix(lost / L, 1)}\ \text{N}$$
        takeaway: Gravity's work depends on the height, but friction's depends on the length of the path.
      - id: well-pump
        title: The power that a pump draws
        skill: 6
        kind: chain
        variants:
          - {L: 120, h: 15, p: 60}
          - {L: 90, h: 20, p: 70}
          - {L: 150, h: 12, p: 50}
        let:
          E: L * 9.8 * h
          P: E / 60
        prompt: |
          A pump lifts @{L} liters of water each minute through a height of @{h} m. It is @{p}% efficient. What electrical power does it draw? A liter of water has a mass of 1 kg. Ignore the water's kinetic energy, and use $g = 9.8\ \text{m/s}^2$.
        number:
          answer: P / (p / 100)
          decimals: 0
          unit: W
          slips:
            - value: P
              why: That is the useful power. The pump must draw more, to cover what it wastes.
            - value: P * p / 100
              why: That multiplies by the efficiency, which makes the input smaller than the output.
            - value: E / (p / 100)
              why: That is the energy drawn in a minute. A watt is a joule per second.
        verify: near(integrate(flow(t) = answer * p / 100 / (9.8 * h), 0, 60), L)
        steps:
          - title: Follow one minute's worth of water
            text: |
              In that time, @{L} kg rises by @{h} m.
              $$E = (@{L})(9.8)(@{h}) = @{commas(E)}\ \text{J}$$
          - title: Turn it into a useful power
            text: |
              Watts count seconds, and the minute has 60 of them.
              $$P_\text{out} = \frac{@{commas(E)}}{60} = @{P}\ \text{W}$$
          - title: Work back to the input
            text: |
              The output is only @{p / 100} times the input, so divide to undo that.
              $$P_\text{in} = \frac{@{P}}{@{p / 100}} = @{P / (p / 100)}\ \text{W}$$
        takeaway: Divide the useful power by the efficiency to get the power drawn.
