skills:
  - Estimate how fast and how high a model rocket goes
  - Read max Q and staging from a record of the ascent
  - Include gravity and drag losses in the delta-v to orbit
  - Work out what a launch site's latitude gives and forbids
  - Link a capsule's entry angle to its deceleration and heating
  - Size a parachute for a landing speed
lessons:
  - id: the-climb
    title: The Climb
    cards:
      - title: Boost, and then coast
        text: |
          A model rocket climbs in two phases. During the **boost**, a steady thrust $F$ on a nearly constant mass gives $a = F/m - g$. After a burn time $t$, it has a speed of $at$ and a height of $\tfrac12 at^2$.

          After **burnout** it coasts. Without drag, it takes $v/g$ to stop and rises a further $v^2/(2g)$ to its peak.

          With $a = 40$ m/s² for 1 s, it burns out 20 m up at 40 m/s, and coasts 82 m more. Real drag makes the peak lower.
      - title: Landmarks of a launcher's ascent
        text: |
          The air's load on a rocket follows the dynamic pressure, $q = \tfrac12\rho v^2$. It starts at zero because the speed does, and returns to zero because the density $\rho$ does. The peak between, **max Q**, comes about a minute after liftoff.

          Acceleration grows as a stage gets lighter, and collapses when its engines cut off. Speed then sags briefly under gravity, while the empty stage is dropped and the next one lights. The **fairing** over the payload is shed only once the air is very thin.
        figures:
          - alt: Dynamic pressure rises from zero at liftoff to a peak near 70 seconds, and falls almost to zero by 150 seconds.
            plot: |
              x 0..160 "t (s)" step=40
              y 0..40 "q (kPa)" step=10
              axes height=110
              fn 49.5*(x/70)^2*exp(-0.5*(x/70)^4)
              point 70,30 "Max Q" above
    problems:
      - id: staging-on-a-speed-plot
        title: Reading a launcher's speed
        skill: 2
        variants:
          - {a: 150, b: 175, c: 450, u: 2.4}
          - {a: 125, b: 150, c: 400, u: 2.0}
          - {a: 175, b: 200, c: 425, u: 3.0}
        prompt: |
          The plot shows the speed of a two-stage launcher on its way to orbit. When does the **second** stage ignite?
        figures:
          - alt: Speed climbs ever more steeply until @{a} seconds, sags slightly until @{b} seconds, climbs again until @{c} seconds, and is then constant.
            plot: |
              x 0..500 "t (s)" step=50
              y 0..8 "Speed (km/s)" step=2
              axes height=190
              fn @{u}*(0.3*x/@{a} + 0.7*(x/@{a})^2.4) on=0..@{a} blue
              line @{a},@{u} @{b},@{u - 0.13} blue
              fn @{u - 0.13} + @{7.73 - u}*(0.55*(x - @{b})/@{c - b} + 0.45*((x - @{b})/@{c - b})^2) on=@{b}..@{c} blue
              line @{c},7.6 500,7.6 blue
        choice:
          show: 'At about @{it} s'
          right: {value: b}
          wrong:
            - value: a
              why: The speed stops rising there, which marks the first stage's cutoff.
            - value: c
              why: The speed levels off for good there, which marks the second stage's cutoff.
            - value: '75'
              why: That is around max Q. The speed rises smoothly through it, so no engine stops or starts.
        verify: 'on(t) = t < a or (t > b and t < c); on(answer + 1) and not on(answer - 1)'
        steps:
          - title: Decide how a firing engine shows on the plot
            text: |
              The slope is the acceleration along the path. Two stretches rise, one for each stage.
          - title: Interpret the gap between them
            text: |
              From @{a} s to @{b} s, the speed sags. No engine is firing, and gravity slows the climb while the stages separate.
          - title: Find where thrust returns
            text: |
              The curve turns upward again at @{b} s, so that is the second ignition.
        takeaway: On a speed plot, staging is a short sag between two rising curves.
      - id: burnout-speed-from-impulse
        title: A model's speed at burnout
        skill: 1
        variants:
          - {I: 9, t: 1.8, m: 100}
          - {I: 17, t: 1.6, m: 250}
          - {I: 4.5, t: 0.8, m: 75}
        let:
          v: 1000 * I / m
        prompt: |
          A motor delivers @{I} N s in @{t} s to a model with an average mass of @{m} g. It lifts off at once and flies straight up. Ignoring drag and the change in mass, what is its speed at burnout? Use $g = 9.81$ m/s².
        number:
          answer: v - 9.81 * t
          decimals: 1
          unit: m/s
          slips:
            - value: v
              why: That is the speed with no gravity, which pulls down all through the burn.
            - value: v / t - 9.81
              why: That is the average acceleration in m/s², which still has to act for @{t} s.
        verify: near(answer, ode(f(s, y) = I / t / (m / 1000) - 9.81, 0, 0, t))
        steps:
          - title: Find what the motor alone would give
            text: |
              Impulse is change in momentum, so divide by the mass in kilograms.
              $$\frac{@{I}}{@{m / 1000}} = @{v}\ \text{m/s}$$
          - title: Find what gravity takes meanwhile
            text: |
              It removes 9.81 m/s in every second of the burn.
              $$9.81 \times @{t} = @{9.81 * t}\ \text{m/s}$$
          - title: Combine the two
            text: |
              They act in opposite directions.
              $$@{v} - @{9.81 * t} \approx @{fix(v - 9.81 * t, 1)}\ \text{m/s}$$
        takeaway: In a vertical boost, gravity takes back 9.81 m/s for every second that the motor burns.
      - id: rank-air-loads
        title: Finding the hardest part of the climb
        skill: 2
        kind: chain
        prompt: |
          A launcher records its speed and the air's density. Order the four times by dynamic pressure, **greatest** first.

          | $t$ (s) | $v$ (m/s) | $\rho$ (kg/m³) |
          |---|---|---|
          | 30 | 150 | 1.00 |
          | 50 | 280 | 0.65 |
          | 70 | 450 | 0.30 |
          | 90 | 750 | 0.06 |
        order:
          - text: At 70 s
            why: High speed and fairly thick air overlap here, giving 30.4 kPa.
          - text: At 50 s
            why: The air is thicker, but the lower speed holds it to 25.5 kPa.
          - text: At 90 s
            why: This is the fastest of the four, but the thin air leaves only 16.9 kPa.
          - text: At 30 s
            why: The air is thickest, but the rocket is slow, giving 11.3 kPa.
        verify: 0.3 * 450^2 > 0.65 * 280^2 and 0.65 * 280^2 > 0.06 * 750^2 and 0.06 * 750^2 > 150^2
        steps:
          - title: Combine the two columns
            text: |
              One rises while the other falls, so neither decides alone. We need $q = \tfrac12\rho v^2$ for each row.
          - title: Work down the table
            text: |
              In pascals,
              $$\begin{aligned} \tfrac12(1.00)(150)^2 &= 11{,}250 \\ \tfrac12(0.65)(280)^2 &= 25{,}480 \\ \tfrac12(0.30)(450)^2 &= 30{,}375 \\ \tfrac12(0.06)(750)^2 &= 16{,}875 \end{aligned}$$
          - title: Locate the peak
            text: |
              The order is 70, 50, 90 and 30 s. Max Q has passed by 90 s, although the rocket is still speeding up.
        takeaway: Max Q comes at neither the highest speed nor the thickest air, but between them.
      - id: peak-of-a-model
        title: How high a model could go
        skill: 1
        kind: chain
        variants:
          - {F: 6, t: 1.5, m: 150}
          - {F: 10, t: 2, m: 400}
          - {F: 12, t: 1, m: 200}
        let:
          a: round(1000 * F / m - 9.81, 6)
          v: a * t
          A: v * t / 2
          B: v^2 / 19.62
        prompt: |
          A @{m} g model flies straight up from rest, with the thrust shown. Treat its mass as constant and ignore drag. What peak altitude does it reach? Use $g = 9.81$ m/s².
        figures:
          - alt: Thrust is steady at @{F} newtons until @{t} seconds, and zero afterward.
            plot: |
              x 0..3 "t (s)" step=0.5
              y 0..14 "Thrust (N)" step=2
              axes height=140
              line 0,@{F} @{t},@{F} @{t},0 3,0
        number:
          answer: A + B
          significant: 3
          unit: m
          slips:
            - value: A
              why: That is the height at burnout, when the model is at its fastest.
            - value: B
              why: That is the coast alone, which starts well above the ground.
            - value: (a + 9.81) * t^2 / 2 + ((a + 9.81) * t)^2 / 19.62
              why: That leaves out the weight during the boost.
        verify: near(m / 1000 * 9.81 * answer, integrate(f(s) = F * (1000 * F / m - 9.81) * s, 0, t))
        steps:
          - title: Find the acceleration during the boost
            text: |
              The plot shows @{F} N for @{t} s, and gravity acts against it.
              $$a = \frac{@{F}}{@{m / 1000}} - 9.81 = @{a}\ \text{m/s}^2$$
          - title: Find the speed and height at burnout
            text: |
              The speed is $at \approx @{fix(v, 2)}$ m/s. The model averages half of that for @{t} s, so it is @{fix(A, 1)} m up.
          - title: Let it coast until it stops
            text: |
              Now only gravity acts.
              $$\frac{@{fix(v, 2)}^2}{2 \times 9.81} \approx @{fix(B, 1)}\ \text{m}$$
          - title: Stack the two climbs
            text: |
              The coast begins where the boost ends.
              $$@{fix(A, 1)} + @{fix(B, 1)} \approx @{sig(A + B, 3)}\ \text{m}$$
        takeaway: A model rocket usually gains more height after burnout than before it.
      - id: choose-a-delay
        title: When to open the parachute
        skill: 1
        kind: chain
        variants:
          - {I: 9, t: 1.8, m: 135}
          - {I: 17, t: 1.6, m: 375}
          - {I: 20, t: 1.2, m: 390}
        let:
          v: 1000 * I / m - 9.81 * t
        prompt: |
          A @{m} g model lifts off at once and flies straight up on a motor that gives @{I} N s in @{t} s. Its parachute should open at the very top. How long **after burnout** is that? Ignore drag and the change in mass, and use $g = 9.81$ m/s².
        number:
          answer: v / 9.81
          decimals: 1
          unit: s
          slips:
            - value: v / 9.81 + t
              why: That is the time from liftoff, which includes the burn.
            - value: 2 * v / 9.81
              why: That lets the model rise and then fall back to its burnout height.
        verify: near(integrate(f(s) = m / 1000 * 9.81, 0, t + answer), I)
        steps:
          - title: Find the speed that the coast starts with
            text: |
              The motor gives impulse over mass, less what gravity takes during the burn.
              $$\frac{@{I}}{@{m / 1000}} - 9.81 \times @{t} \approx @{fix(v, 1)}\ \text{m/s}$$
          - title: Find how long gravity needs to remove it
            text: |
              At the top, the speed is zero.
              $$\frac{@{fix(v, 1)}}{9.81} \approx @{fix(v / 9.81, 1)}\ \text{s}$$
          - title: Check with the whole climb
            text: |
              The model starts and ends at rest, so its weight must cancel the motor's impulse. A weight of @{fix(m * 0.00981, 2)} N acting for @{fix(v / 9.81 + t, 1)} s does give about @{I} N s.
        takeaway: Without drag, a vertical climb ends when the weight has canceled all of the motor's impulse.
  - id: getting-to-orbit
    title: Getting to Orbit
    cards:
      - title: Some delta-v never becomes speed
        text: |
          A launcher's engines must supply the final speed plus the **losses**, minus any head start from Earth's spin.

          The **drag loss** is speed taken by the air. The **gravity loss** is speed taken by the part of gravity that acts along the path. Climbing at an angle $\gamma$ above the horizontal for a time $t$ loses
          $$gt\sin\gamma$$
          So vertical flight costs most, and level flight costs nothing. Reaching 7.7 km/s, with losses of 1.8 km/s and a head start of 0.3 km/s, takes 9.2 km/s.
      - title: Latitude gives and takes
        text: |
          Earth's spin carries the equator east at 465 m/s. A site at latitude $\phi$ rides a smaller circle, and moves at $465\cos\phi$ m/s. At $60^\circ$, that is half as fast. An eastward launch gains this speed, and a westward one must cancel it.

          An orbit's plane passes through Earth's center and the launch site. So without a costly turn, its **inclination**, or tilt from the equator, cannot be less than the site's latitude. Launching due east gives exactly that least tilt, and aiming north or south of east gives more.
    problems:
      - id: free-speed-at-a-site
        title: The speed of a launch pad
        skill: 4
        variants:
          - {p: 28.5}
          - {p: 39.3}
          - {p: 57.4}
        let:
          r: 6371 * cosd(p)
        prompt: |
          A launch pad is at the latitude shown. Treat Earth as a sphere of radius 6371 km that turns once in 86,164 s. How much eastward speed does a rocket have while standing on the pad?
        figures:
          - alt: A line from Earth's center to the pad makes an angle of @{p} degrees with the equator. The spin axis is vertical.
            diagram: |
              height 180
              circle 0,0 4 blue
              line -4,0 4,0 gray
              text -2,-0.6 "Equator"
              line 0,-4.6 0,4.6 dashed gray
              text 0,5.2 "Axis"
              line 0,0 4<@{p}
              point 4<@{p} "Pad" above-right
              angle 4,0 0,0 4<@{p} "@{p}°"
        number:
          answer: 2000 * pi * r / 86164
          significant: 3
          unit: m/s
          slips:
            - value: 2000 * pi * 6371 / 86164
              why: That is the speed at the equator. The pad is nearer the axis.
            - value: 2000 * pi * 6371 * sind(p) / 86164
              why: The sine gives the pad's distance from the equator's plane, not from the axis.
        verify: near(answer, norm(cross([0, 0, 2 * pi / 86164], 6371000 * [cosd(p), 0, sind(p)])))
        steps:
          - title: Find the circle that the pad rides on
            text: |
              It circles the axis, not the center. Its distance from the axis is
              $$6371\cos(@{p}^\circ) \approx @{fix(r, 0)}\ \text{km}$$
          - title: Find the length of one trip around
            text: |
              That circle's circumference is $2\pi r$, or about @{commas(round(2 * pi * r / 10) * 10)} km.
          - title: Divide by the time for one turn
            text: |
              $$\frac{@{commas(round(2 * pi * r / 10) * 10)}}{86{,}164} \approx @{sig(2 * pi * r / 86164, 3)}\ \text{km/s}$$
              An eastward launch starts with this @{sig(2000 * pi * r / 86164, 3)} m/s for free.
        takeaway: The boost from Earth's spin shrinks with the cosine of the latitude.
      - id: inclinations-within-reach
        title: Which orbits a site can reach
        skill: 4
        prompt: |
          A launch site is at latitude $35^\circ$ **south**, and may launch in any direction. Customers want orbits inclined at $20^\circ$, $50^\circ$ and $90^\circ$. Which can it reach directly, with no change of plane?
        choice:
          right: Only $50^\circ$ and $90^\circ$
          wrong:
            - text: Only $20^\circ$
              why: That treats the latitude as the greatest inclination, but it is the least.
            - text: Only $20^\circ$ and $50^\circ$
              why: Aiming to either side of due east raises the inclination. Neither side lowers it.
            - text: All of $20^\circ$, $50^\circ$ and $90^\circ$
              why: An orbit inclined at $20^\circ$ never passes over this site, so no heading can join it.
        steps:
          - title: Find the latitudes that each orbit flies over
            text: |
              An orbit inclined at $20^\circ$ swings between $20^\circ$ north and $20^\circ$ south. The others reach $50^\circ$ and the poles.
          - title: Require the site to lie under the orbit
            text: |
              A direct launch starts in the orbit's plane. So the orbit must reach at least $35^\circ$ from the equator, in either hemisphere.
          - title: Keep the orbits that qualify
            text: |
              Those at $50^\circ$ and $90^\circ$ do. The one at $20^\circ$ would need a turn after launch.
        takeaway: A site's latitude is the lowest inclination that it can reach directly.
      - id: loss-from-the-books
        title: The loss that is left to explain
        skill: 3
        variants:
          - {D: 9150, v: 7790, b: 410, d: 120, s: 180}
          - {D: 8900, v: 7730, b: 460, d: 140, s: 90}
          - {D: 9300, v: 7760, b: 320, d: 60, s: 240}
        let:
          L: D - v + b
        prompt: |
          A launcher's engines supply @{D} m/s of ideal delta-v. It starts with @{b} m/s from Earth's spin, heads due east, and reaches an orbital speed of @{v} m/s. Drag costs @{d} m/s and steering costs @{s} m/s. What is the gravity loss?
        number:
          answer: L - d - s
          unit: m/s
          slips:
            - value: D - v - d - s
              why: That credits the engines with the whole orbital speed, but Earth's spin gave part of it.
            - value: L
              why: That is all three losses together.
        verify: near(b + D - sum([answer, d, s]), v)
        steps:
          - title: Find the speed that was really gained
            text: |
              The rocket was already moving east on the pad.
              $$@{v} - @{b} = @{v - b}\ \text{m/s}$$
          - title: Compare it with what the engines supplied
            text: |
              Whatever did not become speed was lost.
              $$@{D} - @{v - b} = @{L}\ \text{m/s}$$
          - title: Remove the losses that are known
            text: |
              Gravity accounts for the rest, by far the largest share.
              $$@{L} - @{d} - @{s} = @{L - d - s}\ \text{m/s}$$
        takeaway: A large launcher loses much more delta-v to gravity than to the air.
      - id: launching-west
        title: The price of launching west
        skill: 4
        kind: chain
        variants:
          - {p: 32, D: 9200}
          - {p: 14, D: 9100}
          - {p: 52, D: 9350}
        let:
          b: 465 * cosd(p)
        prompt: |
          From latitude $@{p}^\circ$, a launch due east needs @{D} m/s of delta-v. How much does a launch due **west** need, for the same altitude and the same losses? Earth's equator moves at 465 m/s.
        choice:
          show: '@{commas(round(it / 10) * 10)} m/s'
          right: {value: D + 2 * b}
          wrong:
            - value: D + b
              why: That gives up the head start, but the rocket must also cancel its eastward motion.
            - value: D + 2 * 465 * sind(p)
              why: That uses the sine of the latitude, which would make the poles move fastest.
            - value: D
              why: The orbital speed is the same both ways, but the starting velocity helps only one of them.
        verify: 'pad = 465 * sind(90 - p); near(abs(pad - (answer - 1800)), pad + (D - 1800))'
        steps:
          - title: Find the pad's own speed
            text: |
              It moves east on a circle smaller than the equator.
              $$465\cos(@{p}^\circ) \approx @{fix(b, 0)}\ \text{m/s}$$
          - title: Find the cost on an Earth that did not spin
            text: |
              The eastward figure already includes that help. Without it, the launch would need about @{fix(D + b, 0)} m/s.
          - title: Start out moving the wrong way
            text: |
              Heading west, the rocket must first cancel the pad's speed.
              $$@{fix(D + b, 0)} + @{fix(b, 0)} \approx @{commas(round((D + 2 * b) / 10) * 10)}\ \text{m/s}$$
        takeaway: A westward launch costs twice the pad's speed more than an eastward one.
      - id: budget-from-a-climb
        title: Delta-v from a simple flight plan
        skill: 3
        kind: chain
        variants:
          - {a: 30, b: 120, c: 330, B: 40, C: 6, d: 130}
          - {a: 20, b: 130, c: 250, B: 35, C: 5, d: 160}
          - {a: 40, b: 130, c: 400, B: 42, C: 7, d: 90}
        let:
          S: a + b * sind(B) + c * sind(C)
          G: 9.6 * S
        prompt: |
          A launcher's path is modeled as three steady climbs, with the thrust along the path and an average $g$ of 9.6 m/s².

          | Time spent (s) | Above horizontal |
          |---|---|
          | @{a} | $90^\circ$ |
          | @{b} | $@{B}^\circ$ |
          | @{c} | $@{C}^\circ$ |

          It must reach 7800 m/s. Drag costs @{d} m/s, and Earth's spin gives 400 m/s. What ideal delta-v must its engines supply?
        number:
          answer: 7400 + G + d
          significant: 3
          unit: m/s
          slips:
            - value: 7400 + d + 9.6 * (a + b + c)
              why: That charges full gravity all the way, but only its part along the path slows the rocket.
            - value: 8200 + G + d
              why: That adds Earth's spin as a cost, although it is a head start.
            - value: 7400 + d + 9.6 * (b * cosd(B) + c * cosd(C))
              why: That uses cosines, which would make a vertical climb free.
        verify: 'pull(th) = dot([0, -9.6], [cosd(th), sind(th)]); near(400 + answer - d + a * pull(90) + b * pull(B) + c * pull(C), 7800)'
        steps:
          - title: Weight each time by how steep the path is
            text: |
              Gravity slows the rocket at $g\sin\gamma$. The vertical @{a} s counts in full, and the others count as
              $$\begin{aligned} @{b}\sin(@{B}^\circ) &\approx @{fix(b * sind(B), 1)}\ \text{s} \\ @{c}\sin(@{C}^\circ) &\approx @{fix(c * sind(C), 1)}\ \text{s} \end{aligned}$$
          - title: Find the gravity loss
            text: |
              Together they cost as much as @{fix(S, 1)} s of vertical flight.
              $$9.6 \times @{fix(S, 1)} \approx @{fix(G, 0)}\ \text{m/s}$$
          - title: Build the total
            text: |
              After the head start, there is 7400 m/s to gain. Both losses come on top.
              $$7400 + @{fix(G, 0)} + @{d} \approx @{sig(7400 + G + d, 3)}\ \text{m/s}$$
        takeaway: Gravity loss builds up while the path is steep, so launchers tip over as soon as the air allows.
  - id: coming-home
    title: Coming Home
    cards:
      - title: A narrow corridor
        text: |
          A returning capsule uses the air as a brake. Entering at an angle $\gamma$ below the horizontal, it sinks at $v\sin\gamma$. A **steep** entry reaches thick air while still fast. In a simple model with no lift, the peak deceleration follows
          $$a_\text{peak} \propto v^2\sin\gamma$$
          Here $v$ is the entry speed. The peak **rate** of heating rises with steepness too.

          A **shallow** entry is gentler, but lasts so much longer that the shield absorbs more heat **in total**. Too shallow, and a fast capsule flies back out of the atmosphere.
      - title: A parachute balances the weight
        text: |
          Under a parachute, a craft slows until the drag equals its weight, and then descends steadily.
          $$mg = \tfrac12\rho v^2C_DA$$
          Here $\rho$ is the air's density, $C_D$ is the drag coefficient, and $A$ is the canopy's area, $\pi d^2/4$ for a round one.

          To lower a weight of 18 N at 5 m/s, with $\rho = 1.2$ kg/m³ and $C_D = 0.8$, takes 1.5 m². Halving that speed would take four times the area, or twice the diameter.
    problems:
      - id: steep-and-shallow-heating
        title: Two records of heating
        skill: 5
        prompt: |
          Two identical crew capsules enter the atmosphere at the same speed but at different angles. The plot shows the rate at which each shield is heated. Which entered more steeply, and which absorbed more heat in total?
        figures:
          - alt: Curve P peaks at 100 watts per square centimeter and lasts about 140 seconds. Curve Q peaks later, at 60, and lasts about 380 seconds.
            plot: |
              x 0..450 "t (s)" step=50
              y 0..120 "Heating (W/cm²)" step=20
              axes height=150
              fn 100*exp(-((x - 80)/35)^2) "P" at=100
              fn 60*exp(-((x - 222)/97)^2) "Q" dashed at=270
        choice:
          right: P was steeper, and Q absorbed more
          wrong:
            - text: P was steeper, and P absorbed more
              why: That judges the total by the peak. The total is the area under the curve.
            - text: Q was steeper, and Q absorbed more
              why: A steep path reaches thick air sooner, so its pulse is early and brief.
            - text: Q was steeper, and P absorbed more
              why: The long, low pulse belongs to the shallow path, and it also has the larger area.
        steps:
          - title: Link the timing to the angle
            text: |
              A steeper capsule sinks faster, and meets dense air before it has slowed much. That gives the early, tall pulse of P.
          - title: Turn each rate into a total
            text: |
              Watts are joules per second, so the heat absorbed is the area under a curve.
          - title: Compare the areas
            text: |
              Q is 0.6 times as tall as P but nearly three times as wide, so its area is larger.
        takeaway: A steep entry heats a shield more fiercely, while a shallow one heats it more in total.
      - id: parachute-diameter
        title: A parachute for a model
        skill: 6
        variants:
          - {m: 0.6, v: 5, C: 0.75}
          - {m: 2.5, v: 6, C: 1.5}
          - {m: 0.15, v: 4, C: 0.8}
        let:
          k: 0.6 * v^2 * C
          A: 9.81 * m / k
          d: sqrt(4 * A / pi)
        prompt: |
          A model with a total mass of @{m} kg should descend at a steady @{v} m/s. Its round parachute has $C_D = @{C}$, based on the area of its circle. What diameter does it need? Use $\rho = 1.2$ kg/m³ and $g = 9.81$ m/s².
        number:
          answer: d
          significant: 3
          unit: m
          slips:
            - value: d / 2
              why: That is the canopy's radius.
            - value: d / sqrt(9.81)
              why: That sets the drag equal to the mass, instead of to the weight.
        verify: near(ode(f(t, y) = 9.81 - 0.6 * C * pi * answer^2 / 4 * y^2 / m, 0, 0, 8), v, 0.001)
        steps:
          - title: Find the drag that is needed
            text: |
              A steady speed means no net force, so the drag equals the weight, $@{m} \times 9.81 = @{m * 9.81}$ N.
          - title: Find the area that supplies it
            text: |
              At this speed, each square meter gives $\tfrac12(1.2)(@{v})^2(@{C}) = @{k}$ N.
              $$A = \frac{@{m * 9.81}}{@{k}} \approx @{sig(A, 4)}\ \text{m}^2$$
          - title: Find the circle with that area
            text: |
              Its area is $\pi d^2/4$.
              $$d = \sqrt{\frac{4 \times @{sig(A, 4)}}{\pi}} \approx @{sig(d, 3)}\ \text{m}$$
        takeaway: Size a parachute by making its drag equal the weight at the landing speed.
      - id: one-canopy-fails
        title: Landing with a canopy missing
        skill: 6
        variants:
          - {n: 3, v: 8.5}
          - {n: 4, v: 7.0}
          - {n: 2, v: 6.5}
        prompt: |
          A capsule lands at @{v} m/s under @{n} identical parachutes. How fast does it land if one never opens? Assume that the canopies supply all the drag and do not disturb one another.
        number:
          answer: v * sqrt(n / (n - 1))
          decimals: 1
          unit: m/s
          slips:
            - value: v * n / (n - 1)
              why: That makes drag proportional to speed, but it goes as the square.
            - value: v
              why: The total drag ends up the same, but less canopy must move faster to make it.
        verify: near(ode(f(t, y) = 9.81 - (n - 1) * 9.81 / n * (y / v)^2, 0, v, 12), answer, 0.001)
        steps:
          - title: Find what the failure leaves unchanged
            text: |
              The capsule still settles where drag equals weight. So the product of canopy area and $v^2$ stays the same.
          - title: Make up for the lost area
            text: |
              The area falls from @{n} canopies to @{n - 1}, so $v^2$ must be multiplied by $@{n}/@{n - 1}$.
          - title: Scale the speed
            text: |
              It grows by only the square root of that.
              $$@{v}\sqrt{\frac{@{n}}{@{n - 1}}} \approx @{fix(v * sqrt(n / (n - 1)), 1)}\ \text{m/s}$$
        takeaway: Landing speed goes as one over the square root of the canopy area.
      - id: steepest-safe-entry
        title: The steepest entry for a crew
        skill: 5
        kind: chain
        variants:
          - {u: 7.0, a: 6, n: 14, w: 7.6, m: 12}
          - {u: 6.5, a: 8, n: 16, w: 7.5, m: 10}
          - {u: 6.0, a: 7, n: 12, w: 7.4, m: 11}
        let:
          s: sind(a) * m / n * (u / w)^2
        prompt: |
          In an uncrewed test, a capsule enters at @{u} km/s and $@{a}^\circ$ below the horizontal. Its deceleration peaks at $@{n}g$. Model that peak as proportional to $v^2\sin\gamma$. What is the steepest entry angle $\gamma$ at @{w} km/s, if a crew's emergency limit is $@{m}g$?
        number:
          answer: asind(s)
          decimals: 1
          unit: degrees
          slips:
            - value: asind(sind(a) * m / n)
              why: That allows for the lower limit, but not for the faster entry.
            - value: asind(sind(a) * m / n * u / w)
              why: That counts the speed once, although the peak goes as its square.
        verify: 'K = n / (u^2 * sind(a)); near(K * w^2 * sind(answer), m)'
        steps:
          - title: Raise the speed while keeping the test's angle
            text: |
              In units of $g$, the peak would become
              $$@{n}\left(\frac{@{w}}{@{u}}\right)^2 \approx @{fix(n * (w / u)^2, 2)}$$
          - title: Bring that down to the limit
            text: |
              Only the angle is left to change, so its sine must shrink in proportion.
              $$\sin(@{a}^\circ) \times \frac{@{m}}{@{fix(n * (w / u)^2, 2)}} \approx @{fix(s, 4)}$$
          - title: Find the angle with that sine
            text: |
              It is $\gamma \approx @{fix(asind(s), 1)}^\circ$. Any steeper, and the capsule meets thick air too fast for its crew.
        takeaway: The faster a capsule returns, the shallower it must enter to keep the same peak deceleration.
      - id: same-parachute-on-mars
        title: The same parachute on Mars
        skill: 6
        kind: chain
        variants:
          - {v: 12, r: 0.016}
          - {v: 9, r: 0.020}
          - {v: 15, r: 0.014}
        let:
          k: 3.71 / 9.81 * 1.2 / r
        prompt: |
          In a test on Earth, a lander sinks at a steady @{v} m/s under its parachute. What would its steady speed be on Mars, with the same drag coefficient?

          | | Earth | Mars |
          |---|---|---|
          | $g$ (m/s²) | 9.81 | 3.71 |
          | $\rho$ (kg/m³) | 1.2 | @{r} |
        number:
          answer: v * sqrt(k)
          significant: 3
          unit: m/s
          slips:
            - value: v * sqrt(1.2 / r)
              why: That allows for the thin air, but the lander also weighs less on Mars.
            - value: v * k
              why: That applies the factor for $v^2$ to the speed itself.
        verify: 'area = 9.81 / (0.6 * v^2); near(ode(f(t, y) = 3.71 - r / 2 * area * y^2, 0, 0, 300), answer, 0.001)'
        steps:
          - title: See which quantities change between the worlds
            text: |
              In $mg = \tfrac12\rho v^2C_DA$, the mass and the canopy are fixed. So $v^2$ is proportional to $g/\rho$.
          - title: Combine the two changes
            text: |
              Weaker gravity lowers $v^2$, but thinner air raises it far more.
              $$\frac{3.71}{9.81} \times \frac{1.2}{@{r}} \approx @{fix(k, 2)}$$
          - title: Scale the test speed
            text: |
              $$@{v}\sqrt{@{fix(k, 2)}} \approx @{sig(v * sqrt(k), 3)}\ \text{m/s}$$
              That would be a crash, so Mars landers also brake with rockets.
        takeaway: A parachute's descent speed scales with the square root of gravity over air density.
