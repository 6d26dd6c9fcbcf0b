skills:
  - Predict how a rock weathers in a given climate
  - Judge how steepness and water affect a slope's safety
  - Balance a drainage basin's water budget
  - Relate a river's discharge to its channel and speed
  - Find groundwater flow with Darcy's law
  - Tell the work of ice, wind and water apart
lessons:
  - id: rock-breaks-and-falls
    title: Rock Breaks and Falls
    cards:
      - title: Two kinds of weathering
        text: |
          **Physical** weathering breaks rock without changing its minerals. Ice grows in wet cracks where the temperature keeps crossing 0 °C, and salt crystals grow in pores where salty water dries.

          **Chemical** weathering changes the minerals, and is fastest where it is warm and wet. Slightly acidic rain **dissolves** the calcite in limestone and marble. It turns granite's feldspar into clay by **hydrolysis**, far more slowly. Oxygen **rusts** iron-rich minerals, while quartz hardly reacts.

          Reactions work on surfaces, so breaking a rock speeds them up. Cutting a cube into eight equal cubes doubles its total surface area.
      - title: A slope is a tug of war
        text: |
          Part of a soil layer's weight pulls it downhill, and that part grows with steepness. The rest presses it onto the slope and creates friction. Roots and clay add a grip called **cohesion**.

          The **factor of safety** is the greatest resisting force over the driving force. With 90 kN against 60 kN it is 1.5, and below 1 the slope fails.

          Water that fills the pores pushes the grains apart, which cuts the friction. Loading the top of a slide, or digging away its foot, also makes failure more likely.
        figures:
          - alt: A block on a slope has a driving force pointing downhill and a resisting force pointing uphill.
            diagram: |
              polygon 0,0 8*cos(22deg),0 8<22
              block 4.4<22 1.4 0.9 angle=22 resting name=G
              arrow G angle=202 length=2.2 "Driving" orange above-left
              arrow G angle=22 length=2.8 "Resisting" green above
              height 130
    problems:
      - id: four-outcrops
        title: Four outcrops in four climates
        skill: 1
        prompt: |
          Match each outcrop to the process that is likely to weather it most.
        match:
          - left: Limestone in a mild, rainy valley
            right: Dissolving in weak acid
            why: Calcite is carried off in solution by rain that has absorbed carbon dioxide.
          - left: Granite in a tropical rain forest
            right: Feldspar turning to clay
            why: Heat and constant moisture speed the hydrolysis of granite's most common mineral.
          - left: Quartzite on a snowy peak
            right: Ice growing in cracks
            why: Quartz resists chemical attack, but meltwater refreezes in its joints.
          - left: Quartz sandstone on a hot desert coast
            right: Salt growing in pores
            why: Sea spray soaks in and evaporates, leaving crystals that pry the grains apart.
        steps:
          - title: Ask which rocks can react
            text: |
              Calcite and feldspar react with acidic water, and both of those outcrops are wet. Calcite dissolves outright, while feldspar leaves clay.
          - title: Set aside the rocks that must be broken
            text: |
              Quartzite and quartz sandstone are almost inert, so physical processes dominate.
          - title: Find what can crystallize in each climate
            text: |
              The peak supplies water that freezes. The hot coast has no frost, but it has salt spray and fast evaporation.
        takeaway: The minerals decide which kinds of weathering are possible, and the climate decides which is fastest.
      - id: shattered-block
        title: Fresh surface on a shattered block
        skill: 1
        kind: chain
        variants:
          - {L: 100, s: 20, r: 3}
          - {L: 60, s: 15, r: 2}
          - {L: 80, s: 10, r: 4}
        let:
          n: L / s
        prompt: |
          A cube of rock with @{L} cm edges loses @{r} g a year to chemical weathering. Frost then splits it into cubes with @{s} cm edges. If the loss is proportional to surface area, and water reaches every face before and after, how much is now lost in a year?
        number:
          answer: r * n
          unit: g
          slips:
            - value: r * n^3
              why: That multiplies by the number of pieces, but each has far less surface than the original block.
            - value: r
              why: The amount of rock is the same, but each crack has exposed two new faces.
        verify: cuts = 3 * (L / s - 1); near(answer / r, (6 + 2 * cuts) / 6)
        steps:
          - title: Count the pieces
            text: |
              Each edge is split into $@{L}/@{s} = @{n}$ parts, which makes $@{n}^3 = @{n^3}$ cubes.
          - title: Compare the total surfaces
            text: |
              The original cube had @{n^2} times the surface of one small cube. So the total grows by a factor of
              $$\frac{@{n^3}}{@{n^2}} = @{n}$$
          - title: Scale the yearly loss
            text: |
              The water now has that much more rock to react with, and removes $@{r} \times @{n} = @{r * n}$ g a year.
        takeaway: Physical weathering speeds up chemical weathering by exposing more surface.
      - id: making-a-slope-safer
        title: A creeping hillside above a road
        skill: 2
        prompt: |
          A hillside of clay-rich soil slips a little toward a road after every long spell of rain. Which change would make a landslide **less** likely?
        choice:
          right: Laying drains inside the slope
          wrong:
            - text: Digging away the foot of the slope
              why: The soil at the foot props up the rest, and removing it steepens the slope.
            - text: Piling rock on top of the slope
              why: Weight at the head of a slide adds to the force that drives it.
            - text: Watering the slope to bind the soil
              why: A little moisture binds sand, but this slope already moves when its pores fill.
        steps:
          - title: Use the timing to find the trigger
            text: |
              The steepness is the same in wet and dry weather, so it is water that tips the balance.
          - title: Explain what the trigger does
            text: |
              Water pressure in the pores carries part of the soil's weight. The grains press together less, and friction falls.
          - title: Choose the change that reverses it
            text: |
              Drains keep the pressure from building up. Each of the other changes adds to the drive or takes away resistance.
        takeaway: Draining a slope restores the friction that water pressure takes away.
      - id: rainfall-threshold
        title: Which slopes will fail?
        skill: 2
        variants:
          - {t: 30, key: wet, read: 'above 1 when dry, and below 1 when soaked'}
          - {t: 17, key: never, read: above 1 on both curves}
          - {t: 46, key: always, read: below 1 on both curves}
        prompt: |
          The graph gives the factor of safety, which is resisting force over driving force, for a loose soil. What happens if this soil is banked up at @{t}°?
        figures:
          - alt: Both curves fall as the slope steepens. The dry curve crosses a factor of 1 at 38°, and the soaked curve crosses it at about 21°.
            plot: |
              x 15..50 "Slope (°)" step=5
              y 0..3 "Factor of safety" step=0.5
              fn 0.781/tan(x*pi/180) "Dry" at=24
              fn 0.39/tan(x*pi/180) "Soaked" dashed at=33 below
        choice:
          pick: key
          options:
            - id: never
              text: It stands whether dry or soaked
              why: At @{t}°, the soaked curve is below 1, so the driving force wins.
            - id: wet
              text: It stands dry, but fails when soaked
              why: That needs 1 to lie between the curves, which is so only from about 21° to 38°.
            - id: always
              text: It fails whether dry or soaked
              why: At @{t}°, the dry curve is above 1, so dry soil has strength to spare.
            - id: dry
              text: It fails dry, but stands when soaked
              why: That treats a high factor as a high risk. A larger factor means a safer slope.
        verify: 'answer == (t > 38 ? "always" : (sind(t) > 0.5 * tand(38) * cosd(t) ? "wet" : "never"))'
        steps:
          - title: Find the value that separates standing from failing
            text: |
              At a factor of 1, the resisting force just equals the driving force. Anything less fails.
          - title: Read both curves at this slope
            text: |
              At @{t}°, the factor is about @{fix(0.781 / tand(t), 1)} for dry soil and @{fix(0.39 / tand(t), 1)} for soaked soil.
          - title: Compare each with the limit
            text: |
              The factor is @{read}. So the bank @{key == "wet" ? "looks safe until heavy rain comes" : (key == "never" ? "stands in any weather" : "cannot stand even when dry")}.
        takeaway: Soaking a loose soil can roughly halve the steepest angle at which it stands.
      - id: pore-pressure-to-fail
        title: The water force that starts a slide
        skill: 2
        kind: chain
        variants:
          - {D: 500, N: 900, C: 80, f: 0.6}
          - {D: 400, N: 800, C: 50, f: 0.7}
          - {D: 300, N: 650, C: 60, f: 0.6}
        let:
          need: (D - C) / f
        prompt: |
          A slab of rock is pulled down a slope by @{D} kN, and presses on it with @{N} kN. Water beneath the slab pushes it away from the slope with a force $U$. Cohesion and friction can resist with up to
          $$@{C} + @{f}(@{N} - U)$$
          kilonewtons. At what value of $U$ does the factor of safety fall to 1?
        number:
          answer: N - need
          unit: kN
          slips:
            - value: need
              why: That is the contact force that must remain. The water takes away the rest of the @{N} kN.
            - value: C + f * N - D
              why: That is the spare resistance when dry. Each kilonewton of water force removes only @{f} kN of it.
        verify: near((C + f * (N - answer)) / D, 1)
        steps:
          - title: Find the friction that the slab cannot do without
            text: |
              At a factor of 1, the resistance equals the pull. Cohesion gives @{C} kN, so friction must give $@{D} - @{C} = @{D - C}$ kN.
          - title: Find the contact force behind that friction
            text: |
              Friction is @{f} of the force between the rock surfaces.
              $$\frac{@{D - C}}{@{f}} = @{need}\ \text{kN}$$
          - title: See how much the water may carry
            text: |
              Any more than this, and the slab slides.
              $$U = @{N} - @{need} = @{N - need}\ \text{kN}$$
        takeaway: Water pressure can start a landslide with no change in the downhill pull.
  - id: basins-and-rivers
    title: Basins and Rivers
    cards:
      - title: Every drop is accounted for
        text: |
          A **drainage basin** is all the land that drains to one river. Its precipitation $P$ leaves as vapor from soil and plants, called **evapotranspiration** $E$, or as river **runoff** $R$. Whatever remains changes the water stored in soil, snow and rock.
          $$\Delta S = P - E - R$$
          Each is given as a depth spread over the basin. With 700 mm in, and 450 mm and 200 mm out, storage gains 50 mm. Over many years, the change is near zero.

          A depth of 1 mm over 1 km² is 1000 m³ of water.
      - title: Discharge is area times speed
        text: |
          A river's **discharge** $Q$ is the volume that passes each second. It is the area $A$ of the water's cross section times its mean speed $v$.
          $$Q = Av$$
          This channel has 10 m² of water. At 0.5 m/s, it carries 5 m³/s. Where rivers join, their discharges add.

          A graph of discharge against time is a **hydrograph**, and the area under it is a volume. A storm adds a hump on top of the steady **base flow** that groundwater supplies.
        figures:
          - alt: A rectangular channel holds water 5 m wide and 2 m deep.
            diagram: |
              rect 0,0 5,2 fill blue
              line -1,2.5 0,2.5 0,0 5,0 5,2.5 6,2.5 thick gray
              dim 0,0 5,0 "5 m" below
              dim 5,0 5,2 "2 m" right
              height 110
    problems:
      - id: change-in-storage
        title: A basin's yearly account
        skill: 3
        variants:
          - {P: 620, E: 480, R: 190}
          - {P: 1100, E: 560, R: 470}
          - {P: 430, E: 390, R: 120}
        prompt: |
          In one year, a basin gets @{P} mm of precipitation. Evapotranspiration takes @{E} mm, and its river carries away @{R} mm. No other water enters or leaves. What is the change in the water stored in the basin? Give a loss as negative.
        number:
          answer: P - E - R
          unit: mm
          slips:
            - value: P - E + R
              why: That counts the river as a supply, but it carries water out of the basin.
            - value: E + R - P
              why: That takes the input from the outputs, which reverses the sign.
        verify: E + R + answer == P
        steps:
          - title: Total the ways that water leaves
            text: |
              It goes to the air and down the river, for $@{E} + @{R} = @{E + R}$ mm in all.
          - title: Set that against the supply
            text: |
              Precipitation is the only input.
              $$\Delta S = @{P} - @{E + R} = @{P - E - R}\ \text{mm}$$
          - title: Say where the difference shows up
            text: |
              @{P > E + R ? "The surplus stays behind, so the soil is wetter and the water in wells rises" : "The shortfall is drawn from storage, so the soil dries and the water in wells falls"}.
        takeaway: A basin's storage makes up any gap between the water that enters and the water that leaves.
      - id: discharge-of-a-channel
        title: Gauging a river
        skill: 4
        variants:
          - {w: 14, b: 8, d: 2, v: 0.8}
          - {w: 20, b: 12, d: 3, v: 1.2}
          - {w: 10, b: 6, d: 1.5, v: 0.6}
        let:
          A: (w + b) / 2 * d
        prompt: |
          A river with this cross section flows at a mean speed of @{v} m/s. What is its discharge?
        figures:
          - alt: The water is @{w} m wide at the surface, @{b} m wide at the flat bed, and @{d} m deep, with straight sloping banks.
            diagram: |
              polygon @{-b / 2},0 @{b / 2},0 @{w / 2},@{d} @{-w / 2},@{d} fill blue
              dim @{-w / 2},@{d} @{w / 2},@{d} "@{w} m" above
              dim @{-b / 2},0 @{b / 2},0 "@{b} m" below
              dim @{w / 2},0 @{w / 2},@{d} "@{d} m" right
        number:
          answer: A * v
          decimals: 1
          unit: m³/s
          slips:
            - value: w * d * v
              why: That treats the channel as a rectangle, but the water is shallower over the banks.
            - value: A / v
              why: That divides by the speed. Faster water carries more past you each second.
        verify: near(answer, integrate(f(y) = v * (b + (w - b) * y / d), 0, d))
        steps:
          - title: Find the water's average width
            text: |
              The banks are straight, so it is midway between the widths at the bed and the surface.
              $$\frac{@{w} + @{b}}{2} = @{(w + b) / 2}\ \text{m}$$
          - title: Find the area that the water flows through
            text: |
              A rectangle of that width has the same area, $@{(w + b) / 2} \times @{d} = @{A}$ m².
          - title: Move that area forward for one second
            text: |
              A slice of river @{v} m long passes in that time.
              $$Q = @{A} \times @{v} = @{A * v}\ \text{m}^3\text{/s}$$
        takeaway: Discharge uses the true area of the water's cross section, not its greatest width times its depth.
      - id: below-a-confluence
        title: Where two rivers join
        skill: 4
        kind: chain
        variants:
          - {A: 30, u: 1.2, B: 10, v: 0.6, w: 14, d: 2}
          - {A: 20, u: 0.5, B: 25, v: 1.4, w: 12, d: 3}
          - {A: 40, u: 0.9, B: 12, v: 1.5, w: 15, d: 2.5}
        let:
          Q: A * u + B * v
        prompt: |
          A river with a cross section of @{A} m² flows at @{u} m/s. It is joined by one of @{B} m² that flows at @{v} m/s. Downstream, the water fills a rectangular channel @{w} m wide and @{d} m deep. What is its mean speed there?
        choice:
          show: '@{fix(it, 2)} m/s'
          right: {value: Q / (w * d)}
          wrong:
            - value: u + v
              why: That adds the speeds. It is the volumes per second that add.
            - value: (u + v) / 2
              why: That averages the speeds, which ignores the sizes of all three channels.
            - value: Q / w
              why: That divides the discharge by the width alone, in place of the area.
        verify: near(answer * w * d * 60 - A * u * 60, B * v * 60)
        steps:
          - title: Find the quantity that is conserved at the junction
            text: |
              All of the arriving water must leave, so add the discharges. In m³/s,
              $$@{A} \times @{u} + @{B} \times @{v} = @{Q}$$
          - title: Find the area that it must pass through
            text: |
              The joined river has $@{w} \times @{d} = @{w * d}$ m².
          - title: Find the speed that carries it all
            text: |
              This is less area than the two rivers had together, so the water speeds up overall.
              $$v = \frac{@{Q}}{@{w * d}} = @{fix(Q / (w * d), 2)}\ \text{m/s}$$
        takeaway: Where rivers join, add their discharges and not their speeds.
      - id: evaporation-from-a-gauge
        title: Evaporation from a river gauge
        skill: 3
        kind: chain
        variants:
          - {A: 900, Q: 10, P: 950}
          - {A: 2100, Q: 16, P: 780}
          - {A: 450, Q: 8, P: 1250}
        let:
          V: Q * 31.5
          R: V * 1000 / A
        prompt: |
          A basin of @{A} km² gets @{P} mm of precipitation a year. Its river, the only outflow of liquid water, averages @{Q} m³/s. Storage does not change. What is the yearly evapotranspiration, as a depth? Take a year as 31.5 million seconds.
        number:
          answer: P - R
          decimals: 0
          unit: mm
          slips:
            - value: R
              why: That is the depth that runs off in the river. Evapotranspiration is the rest.
            - value: P - Q
              why: That subtracts a discharge from a depth. The river's flow must first be spread over the basin.
        verify: near((P - answer) / 1000 * A * 1e6 / 31.5e6, Q)
        steps:
          - title: Find the volume that the river removes in a year
            text: |
              It carries @{Q} m³ every second, which makes $@{Q} \times 31.5 = @{V}$ million m³.
          - title: Spread that volume over the basin
            text: |
              The area is @{A} million m², so the millions cancel.
              $$R = \frac{@{V}}{@{A}} = @{R / 1000}\ \text{m}$$
          - title: Close the budget
            text: |
              With storage steady, what did not run off went into the air.
              $$E = @{P} - @{R} = @{P - R}\ \text{mm}$$
        takeaway: Turn a river's discharge into a depth over its basin before comparing it with rainfall.
      - id: share-of-a-storm
        title: How much of a storm ran off
        skill: 3
        kind: chain
        variants:
          - {b: 10, p: 60, T: 10, A: 90, r: 40}
          - {b: 20, p: 70, T: 8, A: 60, r: 30}
          - {b: 10, p: 50, T: 12, A: 96, r: 50}
        let:
          V: (p - b) * T * 1800
          W: A * r * 1000
        prompt: |
          A storm drops @{r} mm of rain on a basin of @{A} km². The graph shows the river at the outlet. What percent of the rain left as flow **above** the steady base flow?
        figures:
          - alt: Discharge is @{b} m³/s until hour 2, rises in a straight line to @{p} m³/s at hour 6, and falls in a straight line to @{b} m³/s at hour @{T + 2}.
            plot: |
              x 0..16 "Time (hours)" step=2
              y 0..80 "Discharge (m³/s)" step=10
              line 0,@{b} 2,@{b} 6,@{p} @{T + 2},@{b} 16,@{b}
        number:
          answer: 100 * V / W
          decimals: 0
          unit: '%'
          slips:
            - value: 200 * V / W
              why: That keeps the river at its peak for the whole flood. The hump is a triangle, with half of that area.
            - value: 100 * (V + b * T * 3600) / W
              why: That includes the base flow, which would have passed without the storm.
        verify: q(t) = (p - b) * min((t - 2) / 4, (T + 2 - t) / (T - 4)); near(answer / 100 * r / 1000 * A * 1e6, 3600 * (integrate(q, 2, 6) + integrate(q, 6, T + 2)))
        steps:
          - title: Measure the hump above the base flow
            text: |
              It is a triangle $@{p} - @{b} = @{p - b}$ m³/s high. It lasts @{T} hours, or @{commas(T * 3600)} s.
          - title: Turn its area into a volume
            text: |
              Cubic meters per second, times seconds, give cubic meters.
              $$\tfrac12 \times @{p - b} \times @{commas(T * 3600)} = @{commas(V)}$$
          - title: Find the volume of the rain
            text: |
              Each millimeter on each square kilometer is 1000 m³.
              $$@{r} \times @{A} \times 1000 = @{commas(W)}$$
          - title: Compare the two volumes
            text: |
              The rest soaked in or evaporated.
              $$\frac{@{commas(V)}}{@{commas(W)}} = @{100 * V / W}\%$$
        takeaway: The area under a hydrograph is the volume of water that passed.
  - id: groundwater-and-landforms
    title: Groundwater and Landforms
    cards:
      - title: Water seeps down the water table
        text: |
          The level at which water stands in a well is its **head**, measured as an elevation. Groundwater moves from high head to low. The **gradient** is the drop in head $\Delta h$ over the distance $L$.

          **Darcy's law** gives the flow through a cross section of area $A$.
          $$Q = KA\,\frac{\Delta h}{L}$$
          The **hydraulic conductivity** $K$ is high for gravel and tiny for clay. With 10 m/day, 50 m² and a gradient of 0.02, the flow is 10 m³ a day.
      - title: Only the pores carry water
        text: |
          Darcy's law counts the whole cross section, grains included. The water has to squeeze through the open fraction, the **porosity** $n$, so it really travels faster than $Q/A$.
          $$v = \frac{K}{n} \times \frac{\Delta h}{L}$$
          With a conductivity of 10 m/day, a gradient of 0.02 and a porosity of 0.4, water and anything dissolved in it move 0.5 m a day.
      - title: Each agent leaves a signature
        text: |
          A **river** cuts down along a narrow line, and its banks slump into a V-shaped valley. It sorts and rounds its load, and drops a fan where it leaves the mountains.

          A **glacier** grinds its whole bed into a U shape, scratches the bedrock, and leaves ridges of unsorted rubble called **moraines**.

          **Wind** lifts only sand and dust. Sand creeps up a dune's gentle side and tumbles down the steep, sheltered side. **Waves** attack a narrow band at sea level, cutting a notch and a flat platform.
    problems:
      - id: four-signatures
        title: Four marks on the land
        skill: 6
        prompt: |
          Match each feature to the agent that most likely made it.
        match:
          - left: A ridge of mixed clay and scratched boulders
            right: A glacier
            why: Ice carries all sizes together and drags stones against each other.
          - left: A blanket of silt over hills and valleys
            right: The wind
            why: Dust settles from the air on high and low ground alike.
          - left: A fan of rounded gravel at a canyon's mouth
            right: A stream
            why: Flowing water spreads out and drops its coarse load where it leaves the canyon.
          - left: A level rock bench below a notched cliff
            right: Ocean waves
            why: Surf cuts at one height, so the cliff retreats and leaves a platform.
        steps:
          - title: Check each deposit for sorting
            text: |
              Clay mixed with boulders was never sorted by a current, and the scratches point to ice.
          - title: Ask how each sorted deposit got to its place
            text: |
              Gravel needs fast water, which follows a canyon. Silt on hilltops must have come through the air.
          - title: Explain the level surface
            text: |
              A notch and bench at one height record erosion at the surface of the sea.
        takeaway: Sorting, grain size and position together identify what moved a sediment.
      - id: valley-within-a-valley
        title: A valley with a notch in its floor
        skill: 6
        kind: chain
        prompt: |
          This mountain valley is cut in one kind of bedrock. Its broad floor carries long, parallel scratches, which end abruptly at the edges of a winding notch. What is its most likely history?
        figures:
          - alt: A wide U-shaped valley has steep walls and a nearly flat floor. A small, sharp V-shaped notch is cut into the middle of the floor.
            diagram: |
              polygon -6,5 -5,5 -4.7,3.4 -4.2,2.3 -3.4,1.6 -2.2,1.25 -0.6,1.2 0,0.1 0.6,1.2 2.2,1.25 3.4,1.6 4.2,2.3 4.7,3.4 5,5 6,5 6,-0.6 -6,-0.6 fill gray
              height 140
        choice:
          right: Ice carved it, then a river cut the notch
          wrong:
            - text: A river carved it, then ice cut the notch
              why: That swaps the shapes. Ice leaves the broad U, and running water leaves the narrow V.
            - text: A river carved it, then wind cut the notch
              why: A river does not leave long, parallel scratches, and wind does not cut a winding slot.
            - text: Wind carved it, then a river cut the notch
              why: Blown sand stays near the ground, and cannot hollow out a mountain valley.
        steps:
          - title: Read the large shape by itself
            text: |
              Steep walls and a broad, scratched floor show that a glacier filled the valley and dragged stones along it.
          - title: Read the small shape
            text: |
              A narrow, winding V is cut by a stream that erodes only along its own bed.
          - title: Decide which cuts the other
            text: |
              The notch interrupts the scratches, so it was cut into a floor that the ice had already finished.
        takeaway: A landscape can record several agents, with the later one cutting into the work of the earlier.
      - id: flow-through-an-aquifer
        title: Daily flow through a sand layer
        skill: 5
        variants:
          - {K: 20, w: 400, b: 15, h: 3, L: 600}
          - {K: 35, w: 200, b: 10, h: 2, L: 500}
          - {K: 12, w: 500, b: 25, h: 8, L: 1000}
        prompt: |
          Groundwater flows along a saturated layer of sand that is @{w} m wide and @{b} m thick. Its hydraulic conductivity is @{K} m/day. The head falls by @{h} m over @{L} m in the direction of flow. How much water passes through the layer each day?
        number:
          answer: K * w * b * h / L
          unit: m³
          slips:
            - value: K * w * b * h
              why: That uses the whole drop in head. What drives the flow is the drop for each meter traveled.
            - value: K * w * h
              why: That uses the layer's area on a map. The water passes through its width times its thickness.
        verify: near(integrate(f(s) = answer / (K * w * b), 0, L), h)
        steps:
          - title: Find how steeply the head falls
            text: |
              The gradient is the drop for each meter along the flow, $@{h}/@{L} = @{h / L}$.
          - title: Find the area that faces the flow
            text: |
              The water crosses an upright slice of the layer, with $@{w} \times @{b} = @{w * b}$ m².
          - title: Combine them with the conductivity
            text: |
              The flow is proportional to all three. In cubic meters a day,
              $$@{K} \times @{w * b} \times @{h / L} = @{K * w * b * h / L}$$
        takeaway: In Darcy's law, the area is measured across the flow and the gradient along it.
      - id: which-way-between-wells
        title: Flow between two wells
        skill: 5
        kind: chain
        variants:
          - {a: 120, p: 18, b: 110, q: 4, L: 400, K: 20}
          - {a: 85, p: 9, b: 74, q: 4, L: 300, K: 15}
          - {a: 64, p: 15, b: 56, q: 5, L: 500, K: 30}
        let:
          d: (a - p) - (b - q)
        prompt: |
          Wells A and B are @{L} m apart along the line of flow, in sand with a hydraulic conductivity of @{K} m/day. How much water crosses each square meter of the sand in a day, and which way?

          | Well | Ground elevation | Depth to water |
          |---|---|---|
          | A | @{a} m | @{p} m |
          | B | @{b} m | @{q} m |
        choice:
          show: '@{fix(abs(it), 2)} m³, toward @{it > 0 ? "B" : "A"}'
          right: {value: K * d / L}
          wrong:
            - value: K * (a - b) / L
              why: That uses the slope of the ground, but groundwater follows the slope of the water table.
            - value: K * (q - p) / L
              why: That compares the depths to water, which are measured from different ground levels.
            - value: -K * d / L
              why: That sends the water toward the higher head.
        verify: near(ode(f(s, h) = -answer / K, 0, a - p, L) + q, b)
        steps:
          - title: Put both water levels on one scale
            text: |
              Head is the ground's elevation minus the depth to water. For A and then B,
              $$\begin{aligned} @{a} - @{p} &= @{a - p}\ \text{m} \\ @{b} - @{q} &= @{b - q}\ \text{m} \end{aligned}$$
          - title: Find the direction
            text: |
              The head is @{abs(d)} m lower at @{d > 0 ? "B" : "A"}, so the water moves that way@{d > 0 ? "" : ", although the ground is higher there"}.
          - title: Apply Darcy's law to one square meter
            text: |
              In cubic meters a day,
              $$@{K} \times 1 \times \frac{@{abs(d)}}{@{L}} = @{fix(K * abs(d) / L, 2)}$$
        takeaway: Turn depths to water into elevations before comparing two wells.
      - id: spill-reaches-a-well
        title: When a spill reaches a well
        skill: 5
        kind: chain
        variants:
          - {a: 52, b: 49, L: 300, K: 15, n: 0.25}
          - {a: 38, b: 36, L: 400, K: 30, n: 0.3}
          - {a: 75, b: 71, L: 200, K: 8, n: 0.2}
        let:
          g: (a - b) / L
          v: K * g / n
        prompt: |
          Salt from a spill moves with the groundwater, straight toward a well. The sand has a hydraulic conductivity of @{K} m/day and a porosity of @{n}. At the water's average speed, how many days does the salt take to arrive? The figure gives the heads, and is not to scale.
        figures:
          - alt: The water table falls from @{a} m under the spill to @{b} m at the well, @{L} m away.
            diagram: |
              polygon 0,0 9,0 9,1.4 0,2.4 fill blue
              line -0.5,3.6 9.5,3.6 thick gray
              line 9,3.6 9,0.3 thick
              arrow 0,3.6 0,2.5 orange
              text 0,4.1 "Spill"
              text 9,4.1 "Well"
              point 0,2.4 "@{a} m" left
              point 9,1.4 "@{b} m" right
              dim 0,0 9,0 "@{L} m" below
        number:
          answer: L / v
          decimals: 0
          unit: days
          slips:
            - value: L / (K * g)
              why: That lets the water use the whole cross section. It moves faster, since only the pores are open.
            - value: L / (K * g * n)
              why: That multiplies the speed by the porosity. A narrower passage makes the same flow faster.
        verify: near(answer * K * 50 * (a - b) / L, n * 50 * L)
        steps:
          - title: Find the slope of the water table
            text: |
              It drives the flow toward the well.
              $$\frac{@{a} - @{b}}{@{L}} = @{g}$$
          - title: Find the speed in the pores
            text: |
              Only @{100 * n}% of the sand is open, so divide Darcy's flow by that fraction.
              $$v = \frac{@{K} \times @{g}}{@{n}} = @{v}\ \text{m/day}$$
          - title: Find the travel time
            text: |
              The salt has @{L} m to cover, which takes $@{L}/@{v} = @{L / v}$ days.
        takeaway: Divide Darcy's flow per unit area by the porosity to get the speed at which a pollutant travels.
