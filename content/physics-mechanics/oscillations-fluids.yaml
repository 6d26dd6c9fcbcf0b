skills:
  - Find the period of a mass on a spring or of a pendulum
  - Get an oscillator's speed and acceleration from its amplitude
  - Find the pressure at a depth in a liquid
  - Work out how deep a floating object sits
  - Find how flow speed changes with the size of a pipe
  - Use Bernoulli's equation to link pressure, speed and height
lessons:
  - id: springs-and-pendulums
    title: Springs and Pendulums
    cards:
      - title: What sets the period
        text: |
          When the force pulling an object back is proportional to its displacement, the result is **simple harmonic motion**. The **period** $T$ is the time for one full cycle, and the frequency is $f = 1/T$, in hertz (Hz).

          For a mass on a spring of constant $k$, horizontal or vertical,
          $$T = 2\pi\sqrt{\frac{m}{k}}$$
          For a pendulum of length $L$ making small swings,
          $$T = 2\pi\sqrt{\frac{L}{g}}$$
          Neither depends on the **amplitude** $A$, the greatest distance from the center.
      - title: Fastest in the middle
        text: |
          The **angular frequency** is $\omega = 2\pi/T$, which for a spring equals $\sqrt{k/m}$.

          At the center there is no net force, and the speed is greatest. At the ends the object is at rest for an instant, and its acceleration back toward the center is greatest.
          $$v_\text{max} = \omega A \qquad a_\text{max} = \omega^2 A$$
          In between, the energy is shared:
          $$\tfrac12 kA^2 = \tfrac12 kx^2 + \tfrac12 mv^2$$
        figures:
          - alt: Position swings between A and minus A. One period T runs from one crest to the next.
            plot: |
              x 0..6 "t" bare
              y -1.5..1.9 "x" bare
              axes height=120 nogrid
              fn sin(pi*x/2)
              ytick 1 "A"
              ytick -1 "−A"
              arrow 1,1.2 5,1.2 "T" both gray mid above
      - title: A cart on a spring
        text: |
          A 2 kg cart on a 50 N/m spring is pulled 0.1 m from the center and let go.
          $$\omega = \sqrt{\frac{50}{2}} = 5\ \text{rad/s}$$
          Its period is $2\pi/5 \approx 1.26$ s. It passes through the center at $5 \times 0.1 = 0.5$ m/s, and at each end its acceleration is $5^2 \times 0.1 = 2.5$ m/s². Pulling it twice as far would double both of those, but leave the period alone.
    problems:
      - id: pendulum-changes
        title: Changing a pendulum
        skill: 1
        variants:
          - {T: 1.2}
          - {T: 1.8}
        prompt: |
          A simple pendulum makes small swings with a period of @{T} s. Match each change, made on its own, to the new period.
        match:
          - left: Four times the mass
            right: '@{fix(T, 2)} s'
            why: A heavier bob is pulled harder, but is harder to accelerate by the same factor.
          - left: Four times the length
            right: '@{fix(2 * T, 2)} s'
            why: The period grows with the square root of the length, so it doubles.
          - left: Four times the gravity
            right: '@{fix(T / 2, 2)} s'
            why: A stronger pull brings the bob back sooner, and the root makes the factor 2.
          - left: Half the length
            right: '@{fix(T / sqrt(2), 2)} s'
            why: The period is divided by $\sqrt{2}$, not by 2.
        steps:
          - title: See which quantities the period holds
            text: |
              For small swings, $T = 2\pi\sqrt{L/g}$. The mass is absent, so changing it leaves @{fix(T, 2)} s.
          - title: Scale for the two lengths
            text: |
              Length is on top, under the root.
              $$@{T}\sqrt{4} = @{fix(2 * T, 2)}\ \text{s}$$
              $$@{T}\sqrt{0.5} \approx @{fix(T / sqrt(2), 2)}\ \text{s}$$
          - title: Scale for gravity
            text: |
              Gravity is on the bottom, so it works the opposite way.
              $$\frac{@{T}}{\sqrt{4}} = @{fix(T / 2, 2)}\ \text{s}$$
        takeaway: A pendulum's period depends on the square root of length over gravity, and not on its mass.
      - id: bouncing-mass
        title: Period from a spring's stretch
        skill: 1
        kind: chain
        variants:
          - {m: 0.5, c: 10, A: 3}
          - {m: 0.3, c: 14, A: 5}
          - {m: 2, c: 20, A: 4}
        let:
          k: m * 9.8 / (c / 100)
          T: 2 * pi * sqrt(m / k)
        prompt: |
          A @{m} kg mass hangs at rest from a light spring and stretches it by @{c} cm. The mass is pulled down another @{A} cm and released. What is the period of its bouncing? Use $g = 9.8\ \text{m/s}^2$.
        number:
          answer: T
          decimals: 2
          unit: s
          slips:
            - value: 2 * pi * sqrt((c + A) / 980)
              why: That finds $k$ from the total stretch. The weight alone causes only the first @{c} cm.
            - value: 2 * pi * sqrt(A / 980)
              why: That finds $k$ from the @{A} cm pull, which is the amplitude and does not affect the period.
            - value: 1 / T
              why: That is the frequency, the number of bounces in a second.
        verify: near(ode(f(t, y) = [y[2], 9.8 - 980 / c * y[1]], 0, [(c + A) / 100, 0], answer / 4)[1], c / 100, 0.0001)
        steps:
          - title: Get the spring constant from the resting stretch
            text: |
              At rest the spring's force $kx$ balances the weight, with $x = @{c / 100}$ m.
              $$k = \frac{(@{m})(9.8)}{@{c / 100}} = @{k}\ \text{N/m}$$
          - title: Decide what the extra pull does
            text: |
              The @{A} cm is the amplitude. A bigger pull means farther to go, but a stronger force in the same proportion, so the period is unaffected.
          - title: Find the period from mass and stiffness
            text: |
              Gravity only shifts the center of the motion, so the usual spring formula holds.
              $$T = 2\pi\sqrt{\frac{@{m}}{@{k}}} \approx @{fix(T, 2)}\ \text{s}$$
        takeaway: The resting stretch tells you a spring's stiffness, while the amplitude has no effect on the period.
      - id: read-the-oscillation
        title: Motion at a marked instant
        skill: 2
        variants:
          - {t: 1, y: 1, where: at a crest, key: top, slope: flat, vel: zero, place: at its greatest positive displacement, acc: as large as it gets and negative}
          - {t: 3, y: -1, where: at a trough, key: bottom, slope: flat, vel: zero, place: at its greatest negative displacement, acc: as large as it gets and positive}
          - {t: 4, y: 0, where: where the curve rises through zero, key: middle, slope: at its steepest, vel: as large as it gets, place: at the center, acc: zero}
        prompt: |
          The graph shows the position of a block oscillating on a spring. What are its speed and acceleration at the instant marked P?
        figures:
          - alt: Position follows a sine curve in time. Point P is @{where}.
            plot: |
              x 0..6 "t" bare
              y -1.6..1.6 "x" bare
              axes height=130 nogrid
              fn sin(pi*x/2)
              point @{t},@{y} "P"
        choice:
          pick: key
          options:
            - id: top
              text: Zero speed, negative acceleration
              why: That describes a crest, where the block has stopped on the positive side and is pulled back.
            - id: bottom
              text: Zero speed, positive acceleration
              why: That describes a trough, where the block has stopped on the negative side and is pulled back.
            - id: middle
              text: Greatest speed, zero acceleration
              why: That happens at the center. At P the graph is flat, so the block is at rest for an instant.
            - id: both
              text: Greatest speed, greatest acceleration
              why: These never happen together. The block is fastest where the net force on it is zero.
            - id: neither
              text: Zero speed, zero acceleration
              why: A block with neither would stay where it is, and the oscillation would be over.
        steps:
          - title: Read the speed from the slope
            text: |
              Velocity is the slope of a position graph. At P the curve is @{slope}, so the speed is @{vel}.
          - title: Read the displacement from the height
            text: |
              The time axis marks the center of the motion. At P the block is @{place}.
          - title: Let the spring give the acceleration
            text: |
              The net force is $F = -kx$, proportional to the displacement and opposite to it. So at P the acceleration is @{acc}.
        takeaway: An oscillator's speed peaks at the center, and its acceleration peaks at the ends.
      - id: top-speed-from-graph
        title: Greatest speed from a graph
        skill: 2
        kind: chain
        variants:
          - {A: 6, T: 0.8}
          - {A: 4, T: 1.2}
          - {A: 8, T: 1.6}
        let:
          w: 2 * pi / T
        prompt: |
          The graph shows a glider in simple harmonic motion. What is its greatest speed, in cm/s?
        figures:
          - alt: Position starts at a crest of @{A} cm, falls to minus @{A} cm at @{T / 2} s, and is back at a crest at @{T} s.
            plot: |
              x 0..2 "t (s)" step=0.4
              y -8..8 "x (cm)" step=2
              fn @{A}*cos(2*pi*x/@{T})
        number:
          answer: w * A
          decimals: 1
          unit: cm/s
          slips:
            - value: 4 * A / T
              why: That is the average speed over a cycle. The glider is faster than that in the middle.
            - value: 2 * w * A
              why: That takes the height from trough to crest as the amplitude, which is only half of that.
            - value: A / T
              why: That multiplies by the frequency. The formula needs the angular frequency, which is $2\pi$ times as large.
        verify: near(answer, -slope(pos(t) = A * cos(2 * pi * t / T), T / 4), 0.0001)
        steps:
          - title: Read the amplitude and the period
            text: |
              The amplitude runs from the center to a crest, so $A = @{A}$ cm. The period runs from one crest to the next, so $T = @{T}$ s.
          - title: Find the angular frequency
            text: |
              One cycle counts as $2\pi$ radians.
              $$\omega = \frac{2\pi}{@{T}} \approx @{fix(w, 3)}\ \text{rad/s}$$
          - title: Find the speed at the center
            text: |
              The graph is steepest as it crosses the axis, where $v = \omega A$.
              $$v = (@{fix(w, 3)})(@{A}) \approx @{fix(w * A, 1)}\ \text{cm/s}$$
        takeaway: Read the amplitude from center to crest and the period from crest to crest.
      - id: partway-speed
        title: Speed partway through a swing
        skill: 2
        kind: chain
        variants:
          - {m: 0.5, k: 200, A: 10, c: 6}
          - {m: 2, k: 50, A: 25, c: 15}
          - {m: 0.4, k: 160, A: 13, c: 5}
        let:
          E: k * (A / 100)^2 / 2
          U: k * (c / 100)^2 / 2
          w: sqrt(k / m)
          v: sqrt(2 * (E - U) / m)
        prompt: |
          A @{m} kg block on a frictionless table oscillates on a spring with $k = @{k}$ N/m. The amplitude is @{A} cm. How fast is the block moving when it is @{c} cm from the center?
        choice:
          show: '@{fix(it, 2)} m/s'
          right: {value: v}
          wrong:
            - value: w * A / 100
              why: That is its greatest speed, at the center. Here the spring still holds some of the energy.
            - value: w * c / 100
              why: That uses $\omega x$, which would make the block fastest at the ends, where it is in fact at rest.
            - value: w * (A - c) / 100
              why: That subtracts the distances before squaring. It is the two spring energies that subtract.
        verify: 'w0 = sqrt(k / m); near(answer, -slope(pos(t) = A / 100 * cos(w0 * t), acos(c / A) / w0), 0.0001)'
        steps:
          - title: Find the total energy from the amplitude
            text: |
              At the end of a swing the block is at rest, so the spring holds everything.
              $$E = \tfrac12(@{k})(@{A / 100})^2 = @{E}\ \text{J}$$
          - title: Take away what the spring still holds
            text: |
              At @{c} cm the spring is only partly relaxed.
              $$\begin{aligned} U &= \tfrac12(@{k})(@{c / 100})^2 = @{U}\ \text{J} \\ K &= @{E} - @{U} = @{E - U}\ \text{J} \end{aligned}$$
          - title: Turn the remainder into a speed
            text: |
              That remainder is the block's $\tfrac12 mv^2$.
              $$v = \sqrt{\frac{2(@{E - U})}{@{m}}} = @{fix(v, 2)}\ \text{m/s}$$
        takeaway: The amplitude fixes the total energy, and the total energy gives the speed at any position.
      - id: rattling-coin
        title: When a coin starts to rattle
        skill: 2
        kind: chain
        variants:
          - {f: 5}
          - {f: 8}
          - {f: 4}
        let:
          w: 2 * pi * f
          A: 9.8 / w^2
        prompt: |
          A coin lies loose on a platform that moves up and down in simple harmonic motion at @{f} Hz. What is the largest amplitude, in millimeters, at which the coin never leaves the platform? Use $g = 9.8\ \text{m/s}^2$.
        number:
          answer: 1000 * A
          decimals: 1
          unit: mm
          slips:
            - value: 9800 / f^2
              why: That uses the frequency in hertz as $\omega$. It must be multiplied by $2\pi$.
            - value: 9800 / w
              why: That sets the greatest speed, $\omega A$, equal to $g$. It is the acceleration that matters.
        verify: near(-slope(height(s) = answer / 1000 * cos(2 * pi * s), 0, 2) * f^2, 9.8, 0.0001)
        steps:
          - title: Find the fastest that the coin can accelerate downward
            text: |
              The platform can push the coin but cannot pull it. Only gravity pulls it down, so it is left behind if the platform's downward acceleration exceeds $g$.
          - title: Find the platform's greatest acceleration
            text: |
              That is $\omega^2 A$, and it points down at the top of the motion. Here
              $$\omega = 2\pi(@{f}) \approx @{fix(w, 2)}\ \text{rad/s}$$
          - title: Set the two equal
            text: |
              At the limit $\omega^2 A = g$.
              $$A = \frac{9.8}{@{fix(w, 2)}^2} \approx @{sig(A, 3)}\ \text{m}$$
              That is @{fix(1000 * A, 1)} mm.
        takeaway: A loose object loses contact when its support accelerates downward faster than $g$.
  - id: pressure-and-floating
    title: Pressure and Floating
    cards:
      - title: Pressure grows with depth
        text: |
          **Pressure** is force per area, $P = F/A$, measured in pascals (1 Pa is 1 N/m²). A liquid at rest must hold up everything above it. At depth $h$ in a liquid of density $\rho$ (mass per volume),
          $$P = P_0 + \rho gh$$
          Here $P_0$ is the pressure on the surface, usually the air's. The total is the **absolute** pressure, and the excess over the air's is the **gauge** pressure. Each meter of water adds 9.8 kPa. Points at one level in one connected liquid have equal pressures, whatever the container's shape.
      - title: Buoyancy
        text: |
          A liquid presses harder on the bottom of an object than on its top. The result is an upward **buoyant force**, equal to the weight of the liquid that the object displaces:
          $$F_B = \rho_\text{liquid}\,V_\text{under}\,g$$
          This is **Archimedes' principle**. A floating object sinks in just far enough for $F_B$ to equal its weight, so it displaces exactly its own mass of liquid.
        figures:
          - alt: A floating block has its weight downward and an equal buoyant force upward.
            diagram: |
              height 150
              rect -4,-3 4,0 blue fill thin
              block 0,-0.3 2.4 1.8
              arrow 0,0.6 0,2.1 "F_B" green tip right
              arrow 0,-1.2 0,-2.7 "mg" orange mid right
      - title: How much is under the surface
        text: |
          For a floating object, setting the displaced mass equal to the object's own mass gives
          $$\frac{V_\text{under}}{V} = \frac{\rho_\text{object}}{\rho_\text{liquid}}$$
          Candle wax of density 900 kg/m³ floats in water of density 1000 kg/m³ with $900/1000 = 0.9$ of its volume under the surface. In a denser liquid it would ride higher. In a liquid less dense than itself, it would sink.
    problems:
      - id: diver-pressure
        title: The pressure on a diver
        skill: 3
        variants:
          - {h: 12}
          - {h: 25}
          - {h: 18}
        let:
          G: 9.8 * h
        prompt: |
          A diver is @{h} m below the surface of a lake. The air pressure at the surface is 101 kPa. What is the absolute pressure on her? Water has a density of 1000 kg/m³, and $g = 9.8\ \text{m/s}^2$.
        number:
          answer: 101 + G
          decimals: 0
          unit: kPa
          slips:
            - value: G
              why: That is the gauge pressure, from the water alone. The air presses down on the lake as well.
            - value: 101 + 1000 * G
              why: That adds pascals to kilopascals. The product $\rho gh$ comes out in pascals.
        verify: near(answer * 1000, ode(f(y, p) = 1000 * 9.8, 0, 101000, h))
        steps:
          - title: Find the pressure from the water above her
            text: |
              Each square meter at her depth holds up a column of water @{h} m tall.
              $$\begin{aligned} \rho gh &= (1000)(9.8)(@{h}) \\ &= @{commas(1000 * G)}\ \text{Pa} \end{aligned}$$
          - title: Match the units
            text: |
              The air pressure is in kilopascals, so divide by 1000 to get @{G} kPa.
          - title: Add the air above the water
            text: |
              Absolute pressure counts everything overhead.
              $$P = 101 + @{G} \approx @{fix(101 + G, 0)}\ \text{kPa}$$
        takeaway: Absolute pressure is the surface pressure plus about one atmosphere for every 10 m of water.
      - id: three-vessels
        title: Pressure in three containers
        skill: 3
        prompt: |
          Three open containers hold water to the depths shown. P holds the most water and Q the least. Order them by the pressure at the bottom, lowest first.
        figures:
          - alt: P flares out toward the top and is filled to 30 cm. Q is a narrow tube filled to 40 cm. R is a wide, straight tank filled to 20 cm.
            diagram: |
              height 170
              polygon 1.2,0 2.8,0 4,3 0,3 "30 cm" blue fill thin
              line -0.2,3.5 1.2,0 2.8,0 4.2,3.5
              rect 5.2,0 5.9,4 blue fill thin
              line 5.2,4.5 5.2,0 5.9,0 5.9,4.5
              text 6,3.7 "40 cm" right
              rect 7.2,0 9.8,2 "20 cm" blue fill thin
              line 7.2,2.5 7.2,0 9.8,0 9.8,2.5
              text 2,-0.6 "P"
              text 5.55,-0.6 "Q"
              text 8.5,-0.6 "R"
        order:
          - text: Container R
            why: Its water is the shallowest. A wide base adds area, not pressure.
          - text: Container P
            why: It is deeper than R. Its sloping walls carry the extra water at the sides.
          - text: Container Q
            why: It is the deepest, so its small weight of water gives the most force per area.
        steps:
          - title: Decide what the pressure depends on
            text: |
              In $P = P_0 + \rho gh$, all three share the same air pressure and the same liquid. Only the depth differs, and neither volume nor shape appears.
          - title: See why the amount of water does not count
            text: |
              In these containers, each square centimeter of the base supports only the column directly above it. In the flared one, the rest of the water is held up by the walls.
          - title: Compare the depths
            text: |
              R, P and Q are filled to 20, 30 and 40 cm, so their pressures rise in that order.
        takeaway: Pressure in a liquid depends on depth, not on how much liquid there is.
      - id: block-above-water
        title: How much of a block shows
        skill: 4
        variants:
          - {H: 20, a: 650, b: 1000, liquid: water}
          - {H: 12, a: 600, b: 800, liquid: kerosene}
          - {H: 15, a: 480, b: 1200, liquid: brine}
        let:
          d: H * a / b
        prompt: |
          A wide rectangular slab of wood is @{H} cm thick and has a density of @{a} kg/m³. It floats level in @{liquid} of density @{b} kg/m³. How much of its thickness is **above** the surface?
        number:
          answer: H - d
          unit: cm
          slips:
            - value: d
              why: That is the part below the surface, which is what the density ratio gives.
            - value: H * (b - a) / a
              why: That divides the difference in density by the wood's density. The liquid's belongs on the bottom.
        verify: near(b * 9.8 * (H - answer) / 100, integrate(weight(y) = a * 9.8, 0, H / 100))
        steps:
          - title: Balance the weight with the buoyant force
            text: |
              For a slab of area $A$ and thickness $H$, sunk to a depth $d$, the displaced @{liquid} must weigh as much as the wood.
              $$\rho_\text{liquid}\,Adg = \rho_\text{wood}\,AHg$$
          - title: Solve for the depth under the surface
            text: |
              The area and $g$ cancel, which leaves the ratio of the densities.
              $$d = \frac{@{a}}{@{b}} \times @{H} = @{d}\ \text{cm}$$
          - title: Find what is left on top
            text: |
              The rest of the slab stays dry.
              $$@{H} - @{d} = @{H - d}\ \text{cm}$$
        takeaway: The ratio of the densities gives the fraction that is submerged, not the fraction that shows.
      - id: river-to-sea
        title: From a river to the sea
        skill: 4
        prompt: |
          A barge floats down a freshwater river and out into denser seawater. Its load does not change. What happens to the buoyant force on it, and to the level at which it floats?
        choice:
          right: Same force, and it rides higher
          wrong:
            - text: Larger force, and it rides higher
              why: It does rise, but only until the force again equals its weight. A larger force would keep lifting it.
            - text: Same force, and it rides at the same level
              why: The same volume of denser water would weigh more, so the force would no longer match the barge's weight.
            - text: Smaller force, and it rides higher
              why: It displaces less volume, but each cubic meter weighs more, and the product is unchanged.
        steps:
          - title: Start from the balance of forces
            text: |
              The barge floats in both places, so both times the buoyant force equals its weight. That weight has not changed.
          - title: Write the force in terms of the water
            text: |
              By Archimedes' principle, $F_B = \rho V_\text{under}\,g$. With $F_B$ fixed, the product $\rho V_\text{under}$ is fixed too.
          - title: See what the higher density does
            text: |
              A larger $\rho$ needs a smaller submerged volume, so less of the hull is under water.
        takeaway: The buoyant force on a floating object equals its weight in any liquid.
      - id: oil-in-u-tube
        title: Oil and water in a U-tube
        skill: 3
        kind: chain
        variants:
          - {H: 20, d: 3}
          - {H: 15, d: 3}
          - {H: 25, d: 2}
        prompt: |
          Oil is poured into one arm of an open U-tube that holds water. The oil column is @{H} cm tall, and its top is @{d} cm above the water's surface in the other arm. What is the oil's density? Water has a density of 1000 kg/m³.
        figures:
          - alt: The left arm of a U-tube holds @{H} cm of oil on top of water. The water in the right arm stands @{d} cm below the top of the oil.
            diagram: |
              height 190
              polygon 0,0 4,0 4,5.2 3,5.2 3,1 1,1 1,2 0,2 blue fill thin
              rect 0,2 1,6 orange fill thin
              line 0,6.8 0,0 4,0 4,6.8
              line 1,6.8 1,1 3,1 3,6.8
              line 1,6 4,6 dashed gray thin
              dim 0,2 0,6 "@{H} cm" left
              dim 4,5.2 4,6 "@{d} cm" right
              text 1.1,4 "oil" right
              text 4.1,2.5 "water" right
        number:
          answer: 1000 * (H - d) / H
          unit: kg/m³
          slips:
            - value: 1000 * H / (H - d)
              why: That turns the ratio over. The taller column must be the less dense one.
            - value: 1000 * d / H
              why: That uses the gap between the surfaces. The water that balances the oil is the column above the level of the boundary.
        verify: near(answer * 9.8 * H / 100 + 9800 * 0.05, 9800 * (0.05 + H / 100 - d / 100))
        steps:
          - title: Find a level where the two arms have equal pressure
            text: |
              Take the level of the boundary between oil and water. Below it there is only connected water, so the pressure there is the same on both sides.
          - title: Measure each column above that level
            text: |
              One side has @{H} cm of oil. The other has $@{H} - @{d} = @{H - d}$ cm of water. The air presses equally on both, so
              $$\rho_\text{oil}\,g\,h_\text{oil} = \rho_\text{water}\,g\,h_\text{water}$$
          - title: Solve for the oil's density
            text: |
              Cancel $g$. Only the ratio of the heights matters, so centimeters can stay.
              $$\rho_\text{oil} = 1000 \times \frac{@{H - d}}{@{H}} = @{1000 * (H - d) / H}\ \text{kg/m}^3$$
        takeaway: In a U-tube, compare the two arms at the level where the liquids meet.
      - id: raft-load
        title: The most that a raft can carry
        skill: 4
        kind: chain
        variants:
          - {A: 4, c: 25, r: 600}
          - {A: 6, c: 20, r: 550}
          - {A: 5, c: 30, r: 420}
        let:
          V: A * c / 100
        prompt: |
          A solid wooden raft has a top area of @{A} m², a thickness of @{c} cm and a density of @{r} kg/m³. What mass of cargo, spread evenly on top, sinks it until its top is just level with the water? Water has a density of 1000 kg/m³.
        number:
          answer: (1000 - r) * V
          unit: kg
          slips:
            - value: 1000 * V
              why: That is the total mass that the water can support. The raft itself uses up part of it.
            - value: r * V
              why: That is the mass of the raft, which matches the water that it displaces when empty.
        verify: near((answer + r * A * c / 100) * 9.8 / A, 1000 * 9.8 * c / 100)
        steps:
          - title: Find the most water that the raft can displace
            text: |
              With its top at the surface, its whole volume is under: $(@{A})(@{c / 100}) = @{V}$ m³. It then supports the mass of that much water.
              $$(1000)(@{V}) = @{1000 * V}\ \text{kg}$$
          - title: Find the raft's own mass
            text: |
              The wood fills the same volume at a lower density.
              $$(@{r})(@{V}) = @{r * V}\ \text{kg}$$
          - title: Give the rest to the cargo
            text: |
              Raft and cargo together must match the displaced water.
              $$@{1000 * V} - @{r * V} = @{(1000 - r) * V}\ \text{kg}$$
        takeaway: A float's greatest load is the mass of liquid that it can displace, less its own mass.
  - id: flowing-fluids
    title: Flowing Fluids
    cards:
      - title: What flows in must flow out
        text: |
          The **flow rate** $Q$ is the volume passing each second. In a pipe of cross-sectional area $A$, it is $Q = Av$. A liquid hardly compresses, so in steady flow the rate is the same all along:
          $$A_1v_1 = A_2v_2$$
          This is the **continuity equation**. A round pipe has $A = \pi r^2$, so a third of the diameter means a ninth of the area and nine times the speed. Where a pipe branches, the branches' flow rates add up to the original.
        figures:
          - alt: A pipe narrows. A short arrow shows slow flow in the wide part, and a long arrow shows fast flow in the narrow part.
            diagram: |
              height 100
              polygon 0,-1.3 4,-1.3 5.5,-0.7 10,-0.7 10,0.7 5.5,0.7 4,1.3 0,1.3 blue fill thin
              arrow 1.3,0 2.2,0 "v_1" orange
              arrow 5.8,0 8.8,0 "v_2" orange
      - title: Bernoulli's equation
        text: |
          For an **ideal** fluid, with constant density and no friction, energy conservation says that this sum stays the same along a steady flow:
          $$P + \tfrac12\rho v^2 + \rho gy$$
          Here $y$ is height, and each term is in pascals.

          On the level, **faster flow has lower pressure**. That is because a fluid can speed up only if the pressure behind it is greater than the pressure ahead. Wherever a jet or a surface is open to the air, its pressure is the air's.
      - title: The pressure needed to speed up
        text: |
          Water, of density 1000 kg/m³, speeds up from 1 m/s to 3 m/s in a level pipe. The height terms cancel, so the pressure falls by as much as $\tfrac12\rho v^2$ rises:
          $$\tfrac12(1000)(3^2 - 1^2) = 4000\ \text{Pa}$$
          Square each speed before subtracting. If the pipe also climbed 1 m, the pressure would fall by another 9800 Pa.
    problems:
      - id: hose-nozzle
        title: Speed through a nozzle
        skill: 5
        variants:
          - {D: 18, d: 9, v: 1.5}
          - {D: 20, d: 5, v: 0.8}
          - {D: 15, d: 6, v: 1.2}
        let:
          k: D / d
        prompt: |
          Water moves at @{v} m/s through a hose with an inner diameter of @{D} mm. It leaves through a round nozzle @{d} mm in diameter. How fast does it leave?
        number:
          answer: v * k^2
          decimals: 1
          unit: m/s
          slips:
            - value: v * k
              why: That uses the ratio of the diameters. Flow depends on area, which goes with the diameter squared.
            - value: v / k^2
              why: That slows the water down. To get the same volume through a smaller opening, it must go faster.
        verify: near(integrate(out(r) = 2 * pi * r * answer, 0, d / 2), integrate(into(r) = 2 * pi * r * v, 0, D / 2))
        steps:
          - title: Find what is the same in the hose and the nozzle
            text: |
              Water cannot pile up inside, so the same volume passes through both each second.
              $$A_1v_1 = A_2v_2$$
          - title: Compare the two areas
            text: |
              Both are circles, so the ratio of areas is the square of the ratio of diameters.
              $$\frac{A_1}{A_2} = \left(\frac{@{D}}{@{d}}\right)^2 = @{k^2}$$
          - title: Scale the speed
            text: |
              The speed must grow by the factor by which the area shrinks.
              $$v_2 = (@{k^2})(@{v}) = @{v * k^2}\ \text{m/s}$$
        takeaway: Flow speed goes inversely with the square of a pipe's diameter.
      - id: rank-pipe-pressures
        title: Pressure along a changing pipe
        skill: 6
        kind: chain
        prompt: |
          An ideal liquid flows steadily from left to right through this level pipe. Order the three points by pressure, lowest first.
        figures:
          - alt: A level pipe has a medium width at P, narrows at Q, and then opens to its greatest width at R.
            diagram: |
              height 120
              polygon 0,-1 2.6,-1 3.5,-0.5 5.8,-0.5 7.2,-1.6 10,-1.6 10,1.6 7.2,1.6 5.8,0.5 3.5,0.5 2.6,1 0,1 blue fill thin
              point 1.3,0 "P" right
              point 4.4,0 "Q" right
              point 8.4,0 "R" right
              arrow -1.5,0 -0.2,0 gray
        order:
          - text: Point Q
            why: The liquid is fastest in the narrowest part, so its pressure is lowest there.
          - text: Point P
            why: The pipe is wider than at Q, so the flow is slower and the pressure higher.
          - text: Point R
            why: The flow is slowest here. With no friction, being downstream costs no pressure.
        steps:
          - title: Rank the speeds from the widths
            text: |
              The same volume passes each point every second. So the liquid is fastest at Q, slower at P and slowest at R.
          - title: Link speed to pressure
            text: |
              The points are at one height, so $P + \tfrac12\rho v^2$ is the same at all three. The faster the flow, the less is left for pressure.
          - title: Check with the forces
            text: |
              The liquid slows down between Q and R, so something must push back on it. That is the higher pressure ahead, at R.
        takeaway: In level, ideal flow, the pressure is lowest where the pipe is narrowest.
      - id: shower-head
        title: Speed through many small holes
        skill: 5
        kind: chain
        variants:
          - {L: 9, n: 50, d: 1.0}
          - {L: 7.2, n: 80, d: 0.8}
          - {L: 6, n: 40, d: 1.2}
        let:
          Q: L / 60000
          A: n * pi * (d / 2000)^2
        prompt: |
          A shower delivers @{L} liters of water a minute through @{n} identical round holes, each @{d} mm in diameter. How fast does the water leave the holes? A cubic meter is 1000 liters.
        number:
          answer: Q / A
          decimals: 2
          unit: m/s
          slips:
            - value: n * Q / A
              why: That sends all the water through one hole. It is shared among @{n}.
            - value: Q / A / 4
              why: That puts the diameter into $\pi r^2$, which makes each hole four times too large.
            - value: 60 * Q / A
              why: That is in meters per minute, since the flow was never changed to a rate per second.
        verify: near(n * integrate(ring(r) = 2 * pi * r, 0, d / 2) * answer * 1000 * 60 / 1e6, L)
        steps:
          - title: Put the flow rate in SI units
            text: |
              Each minute brings @{L / 1000} m³, spread over 60 seconds.
              $$Q = \frac{@{L / 1000}}{60} = @{sci(Q, 2)}\ \text{m}^3/\text{s}$$
          - title: Find the total area of the holes
            text: |
              Each has a radius of @{d / 2} mm, and the water uses all of them at once.
              $$\begin{aligned} A &= @{n}\pi(@{sci(d / 2000, 1)})^2 \\ &\approx @{sci(A, 4)}\ \text{m}^2 \end{aligned}$$
          - title: Divide the flow by the area
            text: |
              Rearrange $Q = Av$.
              $$v = \frac{@{sci(Q, 2)}}{@{sci(A, 4)}} \approx @{fix(Q / A, 2)}\ \text{m/s}$$
        takeaway: When a flow divides, it is the total area of all the openings that sets the speed.
      - id: venturi-drop
        title: The pressure drop at a narrow throat
        skill: 6
        kind: chain
        variants:
          - {A: 30, B: 10, v: 2}
          - {A: 40, B: 10, v: 1.2}
          - {A: 25, B: 10, v: 3.2}
        let:
          w: v * A / B
          dP: 500 * (w^2 - v^2)
        prompt: |
          Water flows at @{v} m/s along a level pipe of cross section @{A} cm², which narrows to @{B} cm². How much lower is the pressure in the narrow part? Treat the water as an ideal fluid of density 1000 kg/m³.
        figures:
          - alt: Water enters a pipe of area @{A} cm² at @{v} m/s, and the pipe narrows to @{B} cm².
            diagram: |
              height 120
              polygon 0,-1.2 4.5,-1.2 6,-0.65 10,-0.65 10,0.65 6,0.65 4.5,1.2 0,1.2 blue fill thin
              arrow 0.6,0 2,0 "@{v} m/s" orange
              text 2.2,1.7 "@{A} cm²"
              text 8,1.2 "@{B} cm²"
        choice:
          show: '@{fix(it, 1)} kPa'
          right: {value: dP / 1000}
          wrong:
            - value: (w - v)^2 / 2
              why: That squares the difference of the speeds. Bernoulli's equation needs the difference of their squares.
            - value: w^2 / 2
              why: That speeds the water up from rest, but it was already moving at @{v} m/s.
            - value: w^2 - v^2
              why: That leaves the $\tfrac12$ out of $\tfrac12\rho v^2$.
        verify: 'u(x) = v * A / (A + (B - A) * x); near(answer, integrate(push(x) = u(x) * slope(u, x), 0, 1), 0.0001)'
        steps:
          - title: Find the speed in the narrow part
            text: |
              Bernoulli's equation needs both speeds, and continuity supplies the missing one.
              $$v_2 = @{v} \times \frac{@{A}}{@{B}} = @{w}\ \text{m/s}$$
          - title: Write Bernoulli's equation for a level pipe
            text: |
              The height terms cancel, so the pressure lost equals the kinetic energy gained by each cubic meter.
              $$P_1 - P_2 = \tfrac12\rho(v_2^2 - v_1^2)$$
          - title: Put in the two speeds
            text: |
              Square each one before subtracting.
              $$\begin{aligned} \Delta P &= \tfrac12(1000)(@{w}^2 - @{v}^2) \\ &= @{commas(dP)}\ \text{Pa} \end{aligned}$$
              To one decimal place, that is @{fix(dP / 1000, 1)} kPa.
        takeaway: Use continuity for the speeds, and then Bernoulli's equation for the pressures.
      - id: leaking-tank
        title: A leak in the side of a tank
        skill: 6
        kind: chain
        variants:
          - {H: 3.0, y: 0.8}
          - {H: 2.4, y: 0.9}
          - {H: 4.5, y: 1.5}
        let:
          v: sqrt(19.6 * (H - y))
        prompt: |
          A wide, open tank holds water @{H} m deep. A small hole opens in its side, @{y} m above the bottom. How fast does the water come out? Treat it as an ideal fluid, and use $g = 9.8\ \text{m/s}^2$.
        figures:
          - alt: An open tank is filled to @{H} m. A jet leaves a hole in its side, @{y} m above the bottom.
            diagram: |
              height 150
              rect 0,0 5,4 blue fill thin
              line 0,4.5 0,0 5,0 5,@{4 * y / H - 0.1}
              line 5,@{4 * y / H + 0.1} 5,4.5
              arrow 5,@{4 * y / H} 7.5,@{4 * y / H} "v" orange
              dim 0,0 0,4 "@{H} m" left
              dim 5,0 5,@{4 * y / H} "@{y} m" right
        number:
          answer: v
          decimals: 2
          unit: m/s
          slips:
            - value: sqrt(19.6 * H)
              why: That uses the full depth, as for a hole at the very bottom.
            - value: sqrt(19.6 * y)
              why: That uses the hole's height above the bottom. It is the water above the hole that drives the jet.
        verify: near(101000 + 500 * answer^2 + 9800 * y, 101000 + 9800 * H)
        steps:
          - title: Pick two points where the pressure is known
            text: |
              The top surface and the jet are both open to the air, so their pressures cancel. The tank is wide, so the surface hardly moves.
          - title: Keep the terms that remain
            text: |
              With the surface a height $h$ above the hole, Bernoulli's equation becomes
              $$\rho gh = \tfrac12\rho v^2$$
              Here $h = @{H} - @{y} = @{H - y}$ m.
          - title: Solve for the jet's speed
            text: |
              The density cancels, and what is left is the speed of a free fall through $h$.
              $$v = \sqrt{2(9.8)(@{H - y})} \approx @{fix(v, 2)}\ \text{m/s}$$
        takeaway: Water leaves an open tank as fast as if it had fallen from the surface to the hole.
      - id: upstairs-pressure
        title: Pressure on an upper floor
        skill: 6
        kind: chain
        variants:
          - {P: 300, v: 1.0, h: 6}
          - {P: 350, v: 1.2, h: 9}
          - {P: 280, v: 0.8, h: 12}
        let:
          w: 4 * v
          kin: (w^2 - v^2) / 2
          pot: 9.8 * h
        prompt: |
          Water enters a building at @{v} m/s, at a gauge pressure of @{P} kPa. The pipe rises @{h} m without branching, and narrows to half of its **diameter**. What is the gauge pressure there? Treat the water as an ideal fluid of density 1000 kg/m³, and use $g = 9.8\ \text{m/s}^2$.
        number:
          answer: P - kin - pot
          decimals: 0
          unit: kPa
          slips:
            - value: P - pot
              why: That allows only for the climb, as if the water were still. Speeding it up costs pressure too.
            - value: P - kin
              why: That allows only for the gain in speed, as if the pipe were level.
            - value: P - pot - 1.5 * v^2
              why: That only doubles the speed. Half the diameter is a quarter of the area, so the speed quadruples.
        verify: 'u = v * pi * 2^2 / (pi * 1^2); near(1000 * answer + 500 * u^2 + 9800 * h, 1000 * P + 500 * v^2)'
        steps:
          - title: Find the speed upstairs
            text: |
              Half the diameter leaves a quarter of the area, so the speed is $4 \times @{v} = @{w}$ m/s.
          - title: Find the pressure spent on speeding up
            text: |
              This is the rise in $\tfrac12\rho v^2$.
              $$500(@{w}^2 - @{v}^2) = @{commas(1000 * kin)}\ \text{Pa}$$
          - title: Find the pressure spent on climbing
            text: |
              This is the rise in $\rho gy$.
              $$(1000)(9.8)(@{h}) = @{commas(1000 * pot)}\ \text{Pa}$$
          - title: Take both from the starting pressure
            text: |
              Bernoulli's sum is constant, so the pressure falls by what the other two terms gain.
              $$@{P} - @{kin} - @{pot} \approx @{fix(P - kin - pot, 0)}\ \text{kPa}$$
        takeaway: A flowing liquid pays for both extra height and extra speed out of its pressure.
