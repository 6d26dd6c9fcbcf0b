skills:
  - Recognize a plate boundary from its landforms and earthquakes
  - Get spreading rates and seafloor ages from magnetic stripes
  - Locate an earthquake from its P and S waves
  - Use seismic waves to probe Earth's layers
  - Compare earthquakes by the energy that they release
  - Predict how a magma will erupt
lessons:
  - id: moving-plates
    title: Moving Plates
    cards:
      - title: Three ways for plates to meet
        text: |
          At a **divergent** boundary, plates part. A rift valley opens, and basalt erupts to make new crust.

          At a **convergent** boundary, dense ocean floor sinks, or **subducts**, at a trench. Earthquakes follow it down, and volcanoes rise on the **upper** plate, above where the sinking slab is about 100 km deep. Continents are too buoyant to sink far, so two of them crumple into high mountains with few volcanoes.

          At a **transform** boundary, plates slide past each other. Features that cross it are offset, and the earthquakes are shallow.
      - title: The seafloor is a tape recorder
        text: |
          New basalt at a ridge locks in the direction of Earth's magnetic field, which reverses now and then. Spreading carries the resulting stripes away in mirror image on **both** sides.

          A stripe's distance from the ridge, over its age, is one plate's speed, the **half rate**. The plates separate at the **full rate**, which is twice that.

          One kilometer per million years is 0.1 cm per year. Crust 60 km out and 4 million years old has moved at 1.5 cm per year, so the full rate is 3 cm per year.
        figures:
          - alt: Stripes of alternating polarity are mirrored about a ridge, and arrows point away from it on both sides.
            diagram: |
              rect -5,0 5,1.5 gray
              rect -1,0 1,1.5 fill blue
              rect 2.5,0 3.3,1.5 fill blue
              rect -3.3,0 -2.5,1.5 fill blue
              line 0,-0.2 0,1.9 dashed orange
              text 0,2.3 "Ridge"
              arrow 1,-0.6 3.5,-0.6
              arrow -1,-0.6 -3.5,-0.6
              height 110
    problems:
      - id: four-boundary-landscapes
        title: Four landscapes on plate edges
        skill: 1
        prompt: |
          Match each landscape to what the plates are doing there.
        match:
          - left: A trench beside a line of volcanoes
            right: One is sinking under the other
            why: The trench marks where the slab bends down, and the volcanoes stand above its deeper part.
          - left: A long, sunken valley with basalt flows
            right: They are pulling apart
            why: Stretched crust drops down, and the rising mantle beneath it partly melts.
          - left: Streams that all jog to the right
            right: They are sliding past each other
            why: Sideways slip carries the lower part of each stream away from its upper part.
          - left: High, folded ranges with no volcanoes
            right: Two continents are colliding
            why: Neither side sinks readily, so the crust shortens and thickens.
        steps:
          - title: Ask whether crust is gained, shortened or only shifted
            text: |
              A sunken valley with fresh basalt shows stretching and new crust. Offset streams show a shift with no gain or loss.
          - title: Pick out the two signs of convergence
            text: |
              A trench and folded ranges both mean that the plates are closing on each other.
          - title: Use the volcanoes to tell those apart
            text: |
              A sinking ocean plate feeds volcanoes. Where two continents meet, that supply has ended.
        takeaway: Landforms show whether a boundary makes crust, consumes it or only shifts it.
      - id: full-spreading-rate
        title: A spreading rate from a reversal
        skill: 2
        variants:
          - {d: 65, t: 2.6}
          - {d: 39, t: 2.6}
          - {d: 162, t: 3.6}
        prompt: |
          The marked edge of a magnetic stripe formed @{t} million years ago. Spreading has been steady and symmetric. How fast are the two plates moving **apart**, in centimeters per year?
        figures:
          - alt: Stripes are mirrored about a ridge. The marked edge is @{d} km from the ridge, on one side.
            diagram: |
              rect -5,0 5,1.5 gray
              rect -1,0 1,1.5 fill blue
              rect @{t < 3 ? 4 : 2.9},0 @{t < 3 ? 5 : 4},1.5 fill blue
              rect @{t < 3 ? -5 : -4},0 @{t < 3 ? -4 : -2.9},1.5 fill blue
              line 0,0 0,1.9 dashed orange
              text 0,2.3 "Ridge"
              point 4,0.75 orange
              dim 0,0 4,0 "@{d} km" below
              height 130
        number:
          answer: d / t / 5
          decimals: 1
          unit: cm/yr
          slips:
            - value: d / t / 10
              why: That is one plate's speed away from the ridge. The other moves just as fast the opposite way.
            - value: 2 * d / t
              why: That is in kilometers per million years, each of which is only 0.1 cm per year.
        verify: near(answer * t * 1e6, (d + d) * 1e5)
        steps:
          - title: Find how fast the marked rock has traveled
            text: |
              It formed at the ridge. In kilometers per million years, its speed is
              $$\frac{@{d}}{@{t}} = @{d / t}$$
          - title: Change the units
            text: |
              A kilometer is 100,000 cm, and spread over a million years that is 0.1 cm a year. So this plate moves at @{d / t / 10} cm per year.
          - title: Include the other plate
            text: |
              The gap grows on both sides of the ridge.
              $$2 \times @{d / t / 10} = @{d / t / 5}\ \text{cm/yr}$$
        takeaway: A distance measured from the ridge gives only half of the rate at which the plates separate.
      - id: age-of-an-ocean
        title: When an ocean began to open
        skill: 2
        variants:
          - {W: 4800, h: 2}
          - {W: 4200, h: 1.2}
          - {W: 2700, h: 3}
        prompt: |
          Two continents that were once joined are now separated by @{commas(W)} km of seafloor, with a ridge in the middle and no trenches. Magnetic stripes show that **each** plate has moved away from the ridge at @{h} cm per year. How old is the oldest seafloor, in millions of years?
        number:
          answer: W / (20 * h)
          unit: million years
          slips:
            - value: W / (10 * h)
              why: That has one plate crossing the whole ocean. The oldest rock has come only from the ridge in the middle.
            - value: W / (2 * h)
              why: That divides kilometers by centimeters per year without converting the units.
        verify: near(2 * integrate(f(t) = h / 1e5, 0, answer * 1e6), W)
        steps:
          - title: Find where the oldest seafloor lies
            text: |
              It formed when the continents parted, so it is beside each of them, $@{W}/2 = @{W / 2}$ km from the ridge.
          - title: Put the speed in matching units
            text: |
              A centimeter a year is 10 km in a million years, so each plate covers @{10 * h} km in that time.
          - title: Find the travel time
            text: |
              In millions of years, it is
              $$\frac{@{W / 2}}{@{10 * h}} = @{W / (20 * h)}$$
        takeaway: Pair half of an ocean's width with the half rate, or its whole width with the full rate.
      - id: dipping-earthquakes
        title: Earthquakes under an ocean
        skill: 1
        kind: chain
        variants:
          - {xs: [60, 120, 190, 250, 320, 390, 450], key: we, sinks: western, upper: eastern, way: east}
          - {xs: [440, 380, 310, 250, 180, 110, 50], key: ew, sinks: eastern, upper: western, way: west}
        prompt: |
          The graph shows the depths of earthquakes along a west-to-east line across a plate boundary. Which plate is sinking, and on which plate should volcanoes stand?
        figures:
          - alt: Earthquakes deepen steadily from 15 km at a point @{xs[1]} km east to 370 km at a point @{xs[7]} km east.
            plot: |
              x 0..500 "Distance east (km)" step=100
              y 400..0 "Depth (km)" step=100
              scatter @{xs[1]},15 @{xs[2]},40 @{xs[3]},90 @{xs[4]},150 @{xs[5]},220 @{xs[6]},300 @{xs[7]},370
        choice:
          pick: key
          options:
            - id: we
              text: Western sinks, volcanoes on eastern
              why: A sinking western plate would slope down toward the east, but these earthquakes deepen westward.
            - id: ew
              text: Eastern sinks, volcanoes on western
              why: A sinking eastern plate would slope down toward the west, but these earthquakes deepen eastward.
            - id: ww
              text: Western sinks, volcanoes on western
              why: Magma rises from above the buried slab, so it cannot come up through the plate that is sinking.
            - id: ee
              text: Eastern sinks, volcanoes on eastern
              why: That puts the volcanoes on the sinking plate. They grow on the one that rides over it.
        steps:
          - title: Ask what the deep earthquakes trace
            text: |
              The surrounding mantle is too hot to break, so they outline a cold, sinking slab.
          - title: Follow the slab up to the surface
            text: |
              It is shallowest on the @{sinks} side, where the trench must be, and slopes down to the @{way}. It belongs to the @{sinks} plate.
          - title: Look above the place where melting begins
            text: |
              Water released at a depth of about 100 km melts the mantle over the slab. That spot lies under the @{upper} plate.
        takeaway: Earthquakes deepen away from a trench, beneath the plate that carries the volcanoes.
      - id: change-of-spreading-rate
        title: A ridge that changed its pace
        skill: 2
        kind: chain
        variants:
          - {t: 4, a: 50, b: 350}
          - {t: 6, a: 300, b: 400}
          - {t: 2, a: 150, b: 450}
        let:
          v: (b - a) / (10 - t)
        prompt: |
          Dated magnetic stripes on one side of a symmetric ridge give this graph. What was the **full** spreading rate 8 million years ago, in centimeters per year?
        figures:
          - alt: Distance from the ridge rises in a straight line from zero to @{a} km at an age of @{t} million years, and then in another straight line to @{b} km at 10 million years.
            plot: |
              x 0..10 "Age (million years)" step=2
              y 0..500 "Distance from ridge (km)" step=50
              axes height=200
              line 0,0 @{t},@{a} 10,@{b}
              point @{t},@{a}
              point 10,@{b}
        number:
          answer: v / 5
          decimals: 1
          unit: cm/yr
          slips:
            - value: v / 10
              why: That is the half rate, since the graph shows only one side of the ridge.
            - value: b / 50
              why: That averages over all 10 million years, during which the rate changed.
            - value: a / t / 5
              why: That uses the youngest crust, which gives the rate today.
        verify: near(a + answer / 2 * (10 - t) * 1e6 / 1e5, b)
        steps:
          - title: Find the crust that was forming at that time
            text: |
              An age of 8 million years falls on the piece from @{t} to 10 million years. Later spreading moved that crust, but did not change its width.
          - title: Take the slope of that piece
            text: |
              In kilometers per million years, one side grew at
              $$\frac{@{b} - @{a}}{10 - @{t}} = @{v}$$
          - title: Convert, and count both sides
            text: |
              That is @{v / 10} cm per year for each plate.
              $$2 \times @{v / 10} = @{v / 5}\ \text{cm/yr}$$
        takeaway: A past spreading rate comes from the width of crust made then, not from its present distance.
  - id: seismic-waves
    title: Listening to Seismic Waves
    cards:
      - title: The lag gives the distance
        text: |
          An earthquake sends out fast **P waves** and slower **S waves** at the same instant. The farther they go, the more the S wave lags. Over a distance $d$,
          $$\text{lag} = \frac{d}{v_S} - \frac{d}{v_P}$$
          At 5 and 2.5 km/s, each kilometer adds $0.4 - 0.2 = 0.2$ s, so a lag of 6 s means 30 km.

          One station gives a distance but no direction, which is a circle on the map. Circles from three stations meet at the **epicenter**, the point above a shallow earthquake's source.
      - title: Waves reveal the layers
        text: |
          P waves squeeze material, and pass through solids and liquids. S waves shear it, and **cannot cross a liquid**. Both bend and partly reflect where their speed changes suddenly.

          Waves speed up on passing from the crust into the mantle. P waves slow sharply on entering the outer core, which bends them away from a ring of the surface called the **shadow zone**. Faint echoes from deeper still reveal an inner core.

          An echo travels down and back. One that returns after 4 s at 5 km/s comes from 10 km down.
        figures:
          - alt: A half section of Earth shows a thick mantle around an outer core and a small inner core.
            diagram: |
              sector 0,0 6.4 0..180 fill orange
              sector 0,0 3.5 0..180 fill red
              sector 0,0 1.2 0..180 fill white
              text 0,4.9 "Mantle"
              text 0,2.1 "Outer core"
              text 0,-0.6 "Inner core"
              height 150
    problems:
      - id: what-each-wave-shows
        title: Four clues to the interior
        skill: 4
        prompt: |
          Match each observation to the conclusion that it supports.
        match:
          - left: S waves travel 2,500 km deep
            right: The mantle is solid
            why: Shear waves could not reach that depth through an ocean of magma.
          - left: No direct S waves reach the far side
            right: Part of the core is liquid
            why: Paths to the far side cross the core, and a liquid cannot carry shear.
          - left: Waves speed up about 35 km down
            right: The crust lies on different rock
            why: A sudden jump in speed at so shallow a depth marks the top of the mantle.
          - left: P waves echo from inside the core
            right: There is a distinct inner core
            why: An echo needs a boundary, so the core cannot be the same throughout.
        steps:
          - title: Use the S waves to test for liquid
            text: |
              They cross the mantle, so it is solid. They fail on paths through the core, so something there is liquid.
          - title: Treat jumps and echoes as boundaries
            text: |
              A gradual change bends waves gently. A sudden change of speed, or a reflection, means a new material or state.
          - title: Name each boundary by its depth
            text: |
              The one at about 35 km is the base of continental crust. The one within the core is the surface of the inner core.
        takeaway: S waves test whether a layer is solid, and echoes show where it ends.
      - id: distance-from-a-seismogram
        title: Distance from a seismogram
        skill: 3
        variants:
          - {p: 10, s: 30, vp: 6, vs: 3.5}
          - {p: 15, s: 45, vp: 7, vs: 4}
          - {p: 20, s: 35, vp: 6, vs: 3.6}
        let:
          k: 1 / vs - 1 / vp
        prompt: |
          A station records this trace, on a clock that started at an arbitrary moment. P waves travel at @{vp} km/s and S waves at @{vs} km/s. How far away was the earthquake?
        figures:
          - alt: The trace is flat until small P waves begin at @{p} s. Larger S waves begin at @{s} s.
            plot: |
              x 0..60 "Time (s)" step=5
              y 0..10 hidden
              axes height=130
              line 0,4.5 @{p},4.5 blue thin
              fn 4.5 + 1.3*exp(-(x - @{p})/7)*sin(3*(x - @{p})) on=@{p}..@{s} blue thin
              fn 4.5 + 3.6*exp(-(x - @{s})/8)*sin(2.2*(x - @{s})) on=@{s}..60 blue thin
              text @{p},7 "P"
              text @{s},9 "S"
        number:
          answer: (s - p) / k
          decimals: 0
          unit: km
          slips:
            - value: (s - p) * (vp - vs)
              why: That multiplies the lag by the difference in speeds. It is the two travel times that must be subtracted.
            - value: (s - p) * vp
              why: That treats the lag as the P wave's whole travel time.
        verify: near(p - answer / vp, s - answer / vs)
        steps:
          - title: Read the one time that does not depend on the clock
            text: |
              We do not know when the earthquake began, but the S wave lags by $@{s} - @{p} = @{s - p}$ s.
          - title: Find the lag that one kilometer adds
            text: |
              Subtract the two waves' times for that kilometer.
              $$\frac{1}{@{vs}} - \frac{1}{@{vp}} \approx @{fix(k, 4)}\ \text{s}$$
          - title: Count the kilometers in the whole lag
            text: |
              The lag builds up steadily along the path.
              $$d = \frac{@{s - p}}{@{fix(k, 4)}} \approx @{fix((s - p) / k, 0)}\ \text{km}$$
        takeaway: The gap between the P and S arrivals grows in proportion to the distance.
      - id: three-stations
        title: An epicenter from three stations
        skill: 3
        kind: chain
        variants:
          - {lag: 10, key: W}
          - {lag: 18, key: Y}
          - {lag: 12.5, key: X}
        prompt: |
          A shallow earthquake gives the same lag between its P and S waves at stations A and B. At station C, the lag is @{lag} s. Each second of lag means 8 km. Which point is the epicenter?
        figures:
          - alt: In kilometers east and north, station A is at (20, 80), B at (180, 80) and C at (180, 140). Point W is at (100, 140), X at (100, 80), Y at (100, 20) and Z at (180, 40).
            plot: |
              x 0..200 "East (km)" step=20
              y 0..160 "North (km)" step=20
              axes equal
              point 20,80 "A" blue above
              point 180,80 "B" blue above
              point 180,140 "C" blue above
              point 100,140 "W" orange open above
              point 100,80 "X" orange open above
              point 100,20 "Y" orange open above
              point 180,40 "Z" orange open above
        choice:
          pick: key
          shuffle: false
          options:
            - id: W
              value: '[100, 140]'
              text: Point W
              why: It is equally far from A and B, but only 80 km from C, which would give a lag of 10 s.
            - id: X
              value: '[100, 80]'
              text: Point X
              why: Equal lags need not mean the midpoint. It is 100 km from C, which would give a lag of 12.5 s.
            - id: Y
              value: '[100, 20]'
              text: Point Y
              why: It is equally far from A and B, but about 144 km from C, which would give a lag of 18 s.
            - id: Z
              value: '[180, 40]'
              text: Point Z
              why: It is much nearer to B than to A, so it fails the first two stations.
        verify: near(norm(answer - [20, 80]), norm(answer - [180, 80])) and abs(norm(answer - [180, 140]) / 8 - lag) < 0.1
        steps:
          - title: Use the first two stations to narrow the choice
            text: |
              Equal lags mean equal distances, so the epicenter lies on the north-south line midway between A and B. That keeps W, X and Y.
          - title: Turn the third station's lag into a distance
            text: |
              The epicenter lies on a circle around C, of radius $8 \times @{lag} = @{8 * lag}$ km.
          - title: Measure from C to each candidate
            text: |
              W is 80 km due west. For X and Y, in kilometers,
              $$\begin{aligned} \sqrt{80^2 + 60^2} &= 100 \\ \sqrt{80^2 + 120^2} &\approx 144 \end{aligned}$$
              Only @{key} is on the circle.
        takeaway: An epicenter must fit the distances from all three stations at once.
      - id: echo-from-the-core
        title: Sizing the core from an echo
        skill: 4
        kind: chain
        variants:
          - {body: Earth, wave: An S wave, t: 936, v: 6.2, R: 6370}
          - {body: Mars, wave: An S wave, t: 680, v: 4.7, R: 3390}
          - {body: the Moon, wave: A P wave, t: 350, v: 8, R: 1740}
        let:
          z: v * t / 2
        prompt: |
          @{wave} goes straight down from the surface of @{body}, reflects off the core, and returns @{t} s after it left. Take its average speed as @{v} km/s and the radius of @{body} as @{R} km. What **radius** does this give for the core?
        number:
          answer: R - z
          decimals: 0
          unit: km
          slips:
            - value: z
              why: That is the depth to the top of the core. Its radius is measured from the center.
            - value: 2 * (R - z)
              why: That is the distance right across the core, its diameter.
        verify: near(2 * integrate(f(r) = 1 / v, answer, R), t)
        steps:
          - title: Find the time for the trip down
            text: |
              The echo covers the same path twice, so one way takes $@{t}/2 = @{t / 2}$ s.
          - title: Find the depth of the reflector
            text: |
              This is the thickness of the crust and mantle together.
              $$@{v} \times @{t / 2} \approx @{fix(z, 0)}\ \text{km}$$
          - title: Measure from the center
            text: |
              The core fills the rest of the radius.
              $$@{R} - @{fix(z, 0)} = @{fix(R - z, 0)}\ \text{km}$$
        takeaway: Half of an echo's travel time gives the depth of the boundary that made it.
      - id: seconds-of-warning
        title: Seconds of warning
        skill: 3
        kind: chain
        variants:
          - {a: 30, D: 140, w: 4}
          - {a: 18, D: 105, w: 5}
          - {a: 42, D: 210, w: 6}
        prompt: |
          A sensor @{a} km from a shallow earthquake detects its P wave. An alert reaches phones @{w} s later. How much warning does a city @{D} km from the earthquake get before the **S wave** arrives? P waves travel at 6 km/s and S waves at 3.5 km/s.
        number:
          answer: D / 3.5 - a / 6 - w
          decimals: 0
          unit: s
          slips:
            - value: D / 3.5 - D / 6
              why: That is the lag between the two waves in the city. The alert is set off by the P wave at the sensor.
            - value: D / 3.5 - w
              why: That starts the alert at the moment of the earthquake, but the P wave must first reach the sensor.
        verify: near(3.5 * answer, D - 3.5 * (root(f(t) = 6 * t - a, 0, 100) + w))
        steps:
          - title: Find when the alert arrives
            text: |
              Count from the start of the earthquake. The P wave must reach the sensor, and then the system needs its delay.
              $$\frac{@{a}}{6} + @{w} = @{a / 6 + w}\ \text{s}$$
          - title: Find when the strong shaking arrives
            text: |
              The S wave left the source at the same moment as the P wave.
              $$\frac{@{D}}{3.5} = @{D / 3.5}\ \text{s}$$
          - title: Take the time between them
            text: |
              People have $@{D / 3.5} - @{a / 6 + w} = @{D / 3.5 - a / 6 - w}$ s to take cover.
        takeaway: Early warning works because an electronic alert outruns the slower, more damaging waves.
  - id: quakes-and-eruptions
    title: Big Quakes and Eruptions
    cards:
      - title: Magnitude steps multiply
        text: |
          Each step of 1 in **magnitude** means about 10 times the wave height on a seismogram at the same distance, and about **32 times the energy**. For a difference $\Delta M$,
          $$\text{energy ratio} = 10^{1.5\,\Delta M}$$
          A magnitude 9 earthquake is 6 steps above a magnitude 3. It releases $10^9$, or a billion, times as much energy. This is why a few great earthquakes release more than all of the small ones together.
      - title: Sticky magma traps gas
        text: |
          Silica links into networks in a melt, so more silica means a higher **viscosity**, or resistance to flow. Cooling raises it too. Basalt has about 50% silica, andesite 60% and rhyolite over 70%.

          As magma rises, its dissolved gas forms bubbles. Gas supplies the push, and viscosity decides whether it can escape.

          | Magma | Little gas | Much gas |
          |---|---|---|
          | Runny | Long flows | Lava fountains |
          | Stiff | Lava dome | Ash explosion |

          Runny flows build broad, gentle **shield** volcanoes.
    problems:
      - id: rank-magmas
        title: Four melts by stiffness
        skill: 6
        prompt: |
          These melts hold the same amount of water. Order them from the runniest to the stiffest.
        order:
          - text: 49% silica, at 1250 °C
            why: It has the least silica and is the hottest.
          - text: 49% silica, at 1150 °C
            why: It is the same basalt, stiffened a little by cooling.
          - text: 60% silica, at 1000 °C
            why: This andesite is both cooler and richer in silica than either basalt.
          - text: 73% silica, at 800 °C
            why: This rhyolite has the most linked silica and the least heat.
        steps:
          - title: Sort by what links the melt together
            text: |
              Silica forms networks that resist flow, so viscosity climbs from 49% through 60% to 73%.
          - title: Break the tie
            text: |
              Heat loosens the networks, so the basalt at 1250 °C flows more easily than the one at 1150 °C.
          - title: Check that the two effects agree
            text: |
              Here the melts with more silica are also cooler, so temperature only widens the gaps.
        takeaway: More silica and less heat both make a magma stiffer.
      - id: energy-of-two-quakes
        title: The energy of two earthquakes
        skill: 5
        variants:
          - {a: 5.4, b: 7.0}
          - {a: 6.1, b: 7.3}
          - {a: 5.8, b: 7.6}
        let:
          d: b - a
        prompt: |
          An earthquake of magnitude @{b} is followed by an aftershock of magnitude @{a}. About how many times as much **energy** did the main shock release?
        choice:
          show: '@{sig(it, 2)} times'
          right: {value: 10^(1.5 * d)}
          wrong:
            - value: 10^d
              why: That is the ratio of the wave heights. Energy grows faster, by about 32 times for each step.
            - value: b / a
              why: That divides the magnitudes, but equal steps on this scale stand for equal multiples.
            - value: 32 * d
              why: That multiplies 32 by the number of steps. The number of steps belongs in the exponent.
        verify: E(M) = 10^(4.8 + 1.5 * M); near(answer * E(a), E(b))
        steps:
          - title: Find how far apart they are on the scale
            text: |
              Only the difference matters, and it is $@{b} - @{a} = @{d}$.
          - title: Turn the steps into powers of ten
            text: |
              Each step is 1.5 powers of ten in energy, which makes $1.5 \times @{d} = @{1.5 * d}$.
          - title: Evaluate the ratio
            text: |
              It should fall between 32 for one step and 1000 for two.
              $$10^{@{1.5 * d}} \approx @{sig(10^(1.5 * d), 2)}$$
        takeaway: Subtract two magnitudes, and put the difference in the exponent.
      - id: forecast-an-eruption
        title: Four magmas on a chart
        skill: 6
        kind: chain
        prompt: |
          The chart shows the silica in four magmas, and the gas that each still holds as it nears the surface. Match each to its likely eruption.
        figures:
          - alt: P has 72% silica and little gas. Q has 49% silica and much gas. R has 73% silica and much gas. S has 50% silica and little gas.
            plot: |
              x 45..80 "Silica (%)" step=5
              y 0..6 "Gas (% by mass)" step=1
              point 72,0.5 "P" above
              point 49,3 "Q" above
              point 73,5 "R" right
              point 50,0.3 "S" above
        match:
          - left: Magma P
            right: A steep plug swells over the vent
            why: It is too stiff to flow away, and has too little gas to shatter.
          - left: Magma Q
            right: Glowing clots spray from the vent
            why: Plentiful gas bursts out through a runny melt and throws it up in fountains.
          - left: Magma R
            right: Fine ash blasts 25 km high
            why: A stiff melt traps its bubbles until their pressure tears it to dust.
          - left: Magma S
            right: Thin lava streams quietly away
            why: It flows easily, and has little gas to throw it upward.
        steps:
          - title: Read the viscosity from one axis
            text: |
              Q and S are basalts, and are runny. P and R are rhyolites, and are very stiff.
          - title: Read the driving force from the other
            text: |
              Expanding gas will throw Q and R out of the vent. P and S will only be pushed out from below.
          - title: Combine the two
            text: |
              Runny Q sprays while stiff R shatters. Runny S spreads out while stiff P piles up as a dome.
        takeaway: The most violent eruptions need both plenty of gas and a magma stiff enough to trap it.
      - id: small-quakes-as-a-valve
        title: Can small quakes replace a large one?
        skill: 5
        kind: chain
        variants:
          - {a: 3, b: 7, n: 200}
          - {a: 4.5, b: 6.5, n: 4}
          - {a: 4, b: 8, n: 50}
        let:
          N: 10^(1.5 * (b - a))
        prompt: |
          A fault zone has @{n} earthquakes of magnitude @{a} each year. How many years of these would release the energy of one earthquake of magnitude @{b}? Energy grows by a factor of 1000 for every 2 steps in magnitude.
        number:
          answer: N / n
          unit: years
          slips:
            - value: 10^(b - a) / n
              why: That allows a factor of 10 for each step, which compares wave heights and not energy.
            - value: N
              why: That is the number of small earthquakes needed, and @{n} of them happen each year.
        verify: near((log10(answer * n * 10^(1.5 * a + 4.8)) - 4.8) / 1.5, b)
        steps:
          - title: Find how many small earthquakes equal the large one
            text: |
              The magnitudes are @{b - a} steps apart, and each pair of steps multiplies the energy by 1000. That makes a ratio of @{commas(N)}.
          - title: Find how long that many take
            text: |
              They come at @{n} a year.
              $$\frac{@{commas(N)}}{@{n}} = @{commas(N / n)}$$
          - title: Judge them as a safety valve
            text: |
              A whole decade of them releases only @{1000 * n / N}% of the large earthquake's energy.
        takeaway: Frequent small earthquakes release too little energy to prevent a large one.
      - id: energy-from-two-traces
        title: Energy from two wave heights
        skill: 5
        kind: chain
        variants:
          - {a: 2, b: 50}
          - {a: 3, b: 48}
          - {a: 1.5, b: 54}
        let:
          r: b / a
        prompt: |
          Two earthquakes happen at the same place. On one seismograph, their largest waves are @{a} mm and @{b} mm high. A step of 1 in magnitude multiplies wave height by 10 and energy by $10^{1.5}$. How many times as much energy did the larger one release?
        number:
          answer: r^1.5
          decimals: 0
          tolerance: 2%
          slips:
            - value: r
              why: That is the ratio of the wave heights, and energy grows faster than that.
            - value: 1.5 * r
              why: That multiplies by 1.5, which belongs in the exponent.
        verify: near(log10(answer) / 1.5, log10(b) - log10(a))
        steps:
          - title: Compare the two traces
            text: |
              The distance and instrument are the same, so the ratio $@{b}/@{a} = @{r}$ comes from the earthquakes alone.
          - title: Link both ratios to the magnitude difference
            text: |
              The height ratio is $10^{\Delta M}$. The energy ratio is that same number raised to the power 1.5.
              $$10^{1.5\,\Delta M} = \left(10^{\Delta M}\right)^{1.5}$$
          - title: Evaluate the power
            text: |
              A power of 1.5 is a number times its square root.
              $$@{r} \times \sqrt{@{r}} = @{r^1.5}$$
        takeaway: An earthquake's energy grows as its wave height to the power 1.5.
