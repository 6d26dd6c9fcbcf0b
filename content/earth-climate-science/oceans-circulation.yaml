skills:
  - Compare the densities of water masses from temperature and salinity
  - Follow water through the deep overturning circulation
  - Work out a gyre's currents from the winds
  - Predict upwelling from the wind and the hemisphere
  - Recognize El Niño and La Niña from observations
  - Predict spring and neap tides from the Moon's phase
lessons:
  - id: the-deep-ocean
    title: Density and the Deep Ocean
    cards:
      - title: Cold and salty means dense
        text: |
          Seawater grows denser as it **cools** or gains **salt**. Its **salinity** is about 35 grams of salt per kilogram. Rain and meltwater lower that. Evaporation and freezing raise it, because both leave salt behind.

          Water settles below anything lighter and above anything denser. On this chart, each curve joins waters of equal density, in kg/m³. Water at 10 °C and 34.5 g/kg lies between two curves, at about 1026.5.
        figures:
          - alt: Curves of density 1026 and 1027 rise to the right on a chart of temperature against salinity. A point at 34.5 g/kg and 10 °C lies between them.
            plot: |
              x 33.5..36 "Salinity (g/kg)" step=0.5
              y 0..20 "Temperature (°C)" step=5
              axes height=140
              param 35 + (26 - 28.1 + 0.065*t + 0.005*t^2)/0.78, t "1026" on=0..20 gray
              param 35 + (27 - 28.1 + 0.065*t + 0.005*t^2)/0.78, t "1027" on=0..20 gray
              point 34.5,10 orange
      - title: A slow loop through the deep
        text: |
          Salty surface water flows north through the Atlantic. Near Greenland it loses heat, sinks, and spreads south at depth. Even denser water sinks around Antarctica. Deep water then creeps into the Indian and Pacific Oceans, and winds and mixing slowly bring it back up, much of it around Antarctica. The loop takes about a thousand years.

          Away from the surface, water gets no new oxygen, while decay uses up what it has. Its salinity changes only by mixing, so it serves as a label. Equal masses at 34 and 36 g/kg blend to 35 g/kg.
    problems:
      - id: stack-four-waters
        title: Stacking four water masses
        skill: 1
        prompt: |
          Four water masses meet without mixing. The curves join waters of equal density, in kg/m³. Order the water masses from the top of the stack to the bottom.
        figures:
          - alt: P, at 5 °C and 33.5 g/kg, lies between the 1026 and 1027 curves. Q, at 2 °C and 35.6 g/kg, is beyond 1028. R, at 18 °C and 34.5 g/kg, is on the light side of 1026. S, at 12 °C and 36.2 g/kg, lies between 1027 and 1028.
            plot: |
              x 33..37 "Salinity (g/kg)" step=1
              y 0..20 "Temperature (°C)" step=5
              axes height=210
              param 35 + (26 - 28.1 + 0.065*t + 0.005*t^2)/0.78, t "1026" on=0..20 gray
              param 35 + (27 - 28.1 + 0.065*t + 0.005*t^2)/0.78, t "1027" on=0..20 gray
              param 35 + (28 - 28.1 + 0.065*t + 0.005*t^2)/0.78, t "1028" on=0..20 gray
              point 33.5,5 "P" orange below
              point 35.6,2 "Q" orange right
              point 34.5,18 "R" orange left
              point 36.2,12 "S" orange right
        order:
          - text: Water R
            why: It is warm and not very salty, with a density below 1026.
          - text: Water P
            why: It is cold, but so fresh that its density is only about 1026.5.
          - text: Water S
            why: It is warmer than P, but its extra salt brings it to about 1027.5.
          - text: Water Q
            why: Being both cold and salty, it is above 1028.
        verify: d(T, S) = 0.78 * S - 0.065 * T - 0.005 * T^2; d(18, 34.5) < d(5, 33.5) and d(5, 33.5) < d(12, 36.2) and d(12, 36.2) < d(2, 35.6)
        steps:
          - title: Find the direction in which density grows
            text: |
              It rises toward the cold, salty corner at the lower right.
          - title: Place each point among the curves
            text: |
              R is short of 1026, P is between 1026 and 1027, S is between 1027 and 1028, and Q is past 1028.
          - title: Put the lightest on top
            text: |
              The stack is R, P, S, Q. Temperature alone would have put P and S the wrong way around.
        takeaway: Warm water can lie beneath colder water if it is salty enough.
      - id: salt-to-offset-warmth
        title: Salty enough to sink
        skill: 1
        kind: chain
        variants:
          - {T: 13, t: 5, s: 35.0}
          - {T: 14, t: 8, s: 34.8}
          - {T: 16, t: 6, s: 34.9}
        let:
          d: 0.16 * (T - t)
        prompt: |
          Water at @{T} °C flows out of a warm sea into ocean water at @{t} °C and @{s} g/kg. Suppose that density falls by 0.16 kg/m³ for each degree of warming, and rises by 0.8 kg/m³ for each g/kg of salt. Above what salinity will the outflow sink beneath the ocean water?
        number:
          answer: s + d / 0.8
          unit: g/kg
          slips:
            - value: s - d / 0.8
              why: That makes the outflow fresher, which would add to the lightness that its warmth gives it.
            - value: s + d
              why: That adds the shortfall in density straight to the salinity. Each g/kg supplies only 0.8 kg/m³.
        verify: rho(a, b) = 1000 - 0.16 * a + 0.8 * b; abs(rho(T, answer) - rho(t, s)) < 1e-6
        steps:
          - title: Find how much lighter the warmth makes the outflow
            text: |
              It is @{T - t} °C warmer than the ocean water.
              $$0.16 \times @{T - t} = @{d}\ \text{kg/m}^3$$
          - title: Find the salt that cancels this
            text: |
              In g/kg, the extra salinity must be
              $$\frac{@{d}}{0.8} = @{d / 0.8}$$
          - title: Add it to the ocean's salinity
            text: |
              The densities match at $@{s} + @{d / 0.8} = @{s + d / 0.8}$ g/kg. Mediterranean water, at about 38 g/kg, sinks into the Atlantic for this reason.
        takeaway: To weigh heat against salt, turn each into a change of density.
      - id: journey-of-deep-water
        title: A journey through the deep
        skill: 2
        prompt: |
          A parcel of water starts at the surface of the subtropical Atlantic. Order the stages of one trip through the overturning circulation.
        order:
          - text: Strong sunshine and evaporation make it salty
            why: This happens where it starts, under the dry subtropical skies.
          - text: It gives up heat to subpolar winds
            why: Surface currents have carried the salty water far to the north.
          - text: It sinks more than a kilometer
            why: It is dense enough only once it is cold as well as salty.
          - text: It creeps south across the equator
            why: Newly sunken water spreads away from its source at depth.
          - text: It is drawn upward near Antarctica
            why: Winds over the Southern Ocean lift the deep water that arrives from the north.
        steps:
          - title: Ask what the water needs before it can sink
            text: |
              It must become dense. It gains its salt in the subtropics, but is too warm to sink there.
          - title: Follow it to the sinking region
            text: |
              Cooling near Greenland supplies the rest of the density.
          - title: Close the loop
            text: |
              The deep flow runs south, opposite to the surface flow, and much of it comes up in the Southern Ocean.
        takeaway: Atlantic deep water gets its salt in the subtropics and its cold near the Arctic.
      - id: oldest-deep-water
        title: Oxygen as a clock
        skill: 2
        kind: chain
        prompt: |
          Three samples are taken along one deep current. Assume that decay uses oxygen at a steady rate, and that mixing is slight. Which way does the current run?
        figures:
          - alt: Dissolved oxygen is 200 micromoles per kilogram at P, 130 at Q and 270 at R.
            plot: |
              categories "P" "Q" "R" title="Site"
              y 0..300 "Oxygen (µmol/kg)" step=100
              bars 200 130 270 values
        choice:
          right: From R, past P, to Q
          wrong:
            - text: From Q, past P, to R
              why: That has the water gaining oxygen, but there is no air or photosynthesis in the deep sea.
            - text: From R, past Q, to P
              why: R is the youngest, but the oxygen could not recover on the way from Q to P.
            - text: From P, out to both Q and R
              why: Water from P could lose oxygen to match Q, but could not gain it to match R.
        steps:
          - title: Find where deep water gets its oxygen
            text: |
              It takes it up at the surface, before it sinks.
          - title: Ask what happens to that supply
            text: |
              Animals and bacteria use it as they consume sinking remains, so it only falls with time.
          - title: Order the samples by age
            text: |
              R, with 270, left the surface most recently. P comes next with 200, and Q is the oldest with 130.
        takeaway: Deep water loses oxygen as it ages, so it flows from high values toward low ones.
      - id: share-of-antarctic-water
        title: Two sources of one deep sample
        skill: 2
        kind: chain
        variants:
          - {S: 34.71}
          - {S: 34.86}
          - {S: 34.77}
        prompt: |
          A deep Atlantic sample has a salinity of @{S} g/kg. It is a blend of northern water at 34.95 g/kg and Antarctic water at 34.65 g/kg. What percent of it came from the **Antarctic**?
        number:
          answer: round(100 * (34.95 - S) / 0.3, 6)
          unit: '%'
          slips:
            - value: round(100 * (S - 34.65) / 0.3, 6)
              why: That is the northern share. The farther the sample is from the Antarctic value, the less of that water it has.
            - value: '50'
              why: Equal shares would give 34.80 g/kg, midway between the two sources.
        verify: abs(answer * 34.65 + (100 - answer) * 34.95 - 100 * S) < 1e-5
        steps:
          - title: Find the most that Antarctic water could change the salinity
            text: |
              No rain or evaporation reaches the deep, so only mixing matters. Replacing all of the northern water would lower it by $34.95 - 34.65 = 0.30$ g/kg.
          - title: Find the change that has really occurred
            text: |
              The sample is fresher than northern water by $34.95 - @{S} = @{fix(34.95 - S, 2)}$ g/kg.
          - title: Take the ratio
            text: |
              The freshening is proportional to the Antarctic share.
              $$\frac{@{fix(34.95 - S, 2)}}{0.30} = @{fix(100 * (34.95 - S) / 0.3, 0)}\%$$
        takeaway: A blend's salinity lies nearest to the source that supplied most of it.
  - id: wind-driven-currents
    title: Wind-Driven Currents
    cards:
      - title: Winds spin the gyres
        text: |
          In both hemispheres, the **trade winds** near 15° latitude blow toward the west, and the **westerlies** near 45° blow toward the east. Beyond about 60°, polar winds blow toward the west again.

          Continents block the currents that these winds drive, closing them into loops called **gyres**. A gyre turns in the same sense as the winds on its two sides. The North Pacific's subtropical gyre turns clockwise.

          A current that heads toward a pole is warm, and one that heads toward the equator is cool. The flow on a gyre's **western** side is narrow and fast.
      - title: Water moves across the wind
        text: |
          Because Earth rotates, the wind-driven surface layer as a whole moves at **90°** to the wind. This **Ekman transport** is to the right of the wind in the Northern Hemisphere, and to the left in the Southern.

          Where it carries water away from a coast, or pulls the surface apart, cold water rises to fill the gap. This **upwelling** brings nutrients that feed plankton and fish. Where surface water is pushed together, or against a coast, it sinks.
        figures:
          - alt: In the Northern Hemisphere, a wind toward the east moves the surface layer toward the south.
            diagram: |
              arrow 0,0 4,0 "Wind" orange
              arrow 0,0 0,-2.2 "Water" blue
              rightangle 4,0 0,0 0,-2
              text 2,0.8 "Northern Hemisphere"
              height 120
    problems:
      - id: sense-of-a-gyre
        title: Which way a gyre turns
        skill: 3
        variants:
          - {n: 15° S, s: 45° S, top: trade winds, bottom: westerlies, a: west, b: east, key: ccw}
          - {n: 45° N, s: 15° N, top: westerlies, bottom: trade winds, a: east, b: west, key: cw}
          - {n: 65° N, s: 45° N, top: polar winds, bottom: westerlies, a: west, b: east, key: ccw}
        prompt: |
          This stretch of ocean lies under Earth's usual wind belts. Seen from above with north at the top, how does its surface water circulate?
        figures:
          - alt: An ocean has land to its west and east. Its northern edge is at @{n} and its southern edge at @{s}.
            diagram: |
              rect 0,0 2,4 "Land" fill gray
              rect 2,0 7,4 "Ocean" fill blue
              rect 7,0 9,4 "Land" fill gray
              text 4.5,4.5 "@{n}"
              text 4.5,-0.5 "@{s}"
              height 150
        choice:
          pick: key
          options:
            - id: cw
              text: In a clockwise loop
              why: That needs an eastward push along the northern edge, but the @{top} blow toward the west.
            - id: ccw
              text: In a counterclockwise loop
              why: That sends the northern edge westward. Westerlies are named for where they come from, and blow toward the east.
            - id: east
              text: Eastward along both of its edges
              why: The westerlies cover only the edge near 45°. The wind at the other edge blows the opposite way.
            - id: west
              text: Westward along both of its edges
              why: That overlooks the westerlies near 45°, which drive the water toward the east.
        steps:
          - title: Find the wind along the northern edge
            text: |
              At @{n}, the @{top} blow toward the @{a}.
          - title: Find the wind along the southern edge
            text: |
              At @{s}, the @{bottom} blow toward the @{b}.
          - title: Join the two currents along the coasts
            text: |
              Water that goes @{a} across the top and @{b} across the bottom is circling @{key == "cw" ? "clockwise" : "counterclockwise"}.
        takeaway: Sketch the winds on a gyre's northern and southern sides, and they give its sense of turning.
      - id: four-sides-of-a-gyre
        title: Around the South Atlantic
        skill: 3
        kind: chain
        prompt: |
          The South Atlantic's subtropical gyre lies between South America on the west and Africa on the east. Match each side of the gyre to its current.
        match:
          - left: Along South America
            right: Warm, flowing south
            why: Tropical water piles against this coast and turns toward the pole.
          - left: Along Africa
            right: Cool, flowing north
            why: This side returns water from high latitudes toward the equator.
          - left: Near 15° S
            right: Flowing west
            why: The trade winds drive the side nearest the equator.
          - left: Near 40° S
            right: Flowing east
            why: The westerlies drive the side nearest the pole.
        steps:
          - title: Start with the two sides that the winds drive
            text: |
              The trades carry water west toward South America, and the westerlies carry it east toward Africa.
          - title: Close the loop
            text: |
              It must go south along South America and come back north along Africa.
          - title: Give each coast its temperature
            text: |
              A current carries the temperature of its source. In this hemisphere, water from the north is warm and water from the south is cool.
        takeaway: In both hemispheres, a subtropical gyre is warm on its western side and cool on its eastern side.
      - id: wind-along-a-coast
        title: The wind that brings cold water
        skill: 4
        variants:
          - {half: Northern, turn: right, sea: west, lx: 5, sx: 0, key: south}
          - {half: Southern, turn: left, sea: west, lx: 5, sx: 0, key: north}
          - {half: Northern, turn: right, sea: east, lx: 0, sx: 3, key: north}
        prompt: |
          This coast is at 30° latitude in the **@{half}** Hemisphere, beside deep water. Which steady wind gives the strongest upwelling?
        figures:
          - alt: A straight coast runs from north to south, with the sea to its @{sea}.
            diagram: |
              rect @{sx},0 @{sx + 5},3.5 "Sea" fill blue
              rect @{lx},0 @{lx + 3},3.5 "Land" fill gray
              arrow 9,1.2 9,2.6 "N"
              height 120
        choice:
          pick: key
          options:
            - id: north
              text: One blowing toward the north
              why: The water would move to that wind's @{turn}, which here piles it against the coast.
            - id: south
              text: One blowing toward the south
              why: The @{turn} of that wind is toward the land, so surface water would gather and sink.
            - id: east
              text: One blowing toward the east
              why: The surface layer moves across the wind and not with it, so it would slide along the coast.
            - id: west
              text: One blowing toward the west
              why: A wind across this coast drives the surface layer north or south, and opens little gap.
        verify: 'm = cross([answer == "east" ? 1 : (answer == "west" ? -1 : 0), answer == "north" ? 1 : (answer == "south" ? -1 : 0), 0], [0, 0, half == "Northern" ? 1 : -1]); m[1] * (sx - lx) > 0'
        steps:
          - title: Decide which way the surface water must go
            text: |
              Deep water rises only if the surface layer leaves the coast, toward the @{sea}.
          - title: Recall how that layer moves in this hemisphere
            text: |
              It travels 90° to the @{turn} of the wind, so the wind must blow along the shore.
          - title: Choose between the two alongshore winds
            text: |
              If you face @{key}, the @{sea} is on your @{turn}. So the wind must blow toward the @{key}.
        takeaway: Coastal upwelling needs a wind along the shore whose Ekman transport points out to sea.
      - id: cool-stripe-on-the-equator
        title: Trade winds across the equator
        skill: 4
        kind: chain
        prompt: |
          Far from land, steady winds blow toward the west on both sides of the equator. What does Ekman transport do to the water at the equator?
        choice:
          right: Pulls it apart, so cool water rises
          wrong:
            - text: Pushes it together, so warm water sinks
              why: That reverses both deflections. It would happen under winds toward the east.
            - text: Shifts it all north, so none rises
              why: That deflects to the right on both sides, but south of the equator the deflection is to the left.
            - text: Pulls it apart, so warm water sinks
              why: Sinking would remove still more water from the surface. The gap has to be filled from below.
        steps:
          - title: Take the water just north of the equator
            text: |
              It moves to the right of a westward wind, which is north.
          - title: Take the water just south of it
            text: |
              It moves to the left of the same wind, which is south.
          - title: Ask what replaces the water that leaves
            text: |
              The surface is drained to both sides, so cooler water wells up along the equator.
        takeaway: One wind can pull the sea surface apart at the equator, because the deflection reverses there.
      - id: speed-of-upwelling
        title: How fast the water rises
        skill: 4
        kind: chain
        variants:
          - {d: 30, u: 0.04, W: 20}
          - {d: 25, u: 0.06, W: 15}
          - {d: 40, u: 0.02, W: 25}
        let:
          Q: d * u * 86400
        prompt: |
          Wind moves a surface layer @{d} m thick away from a long coast at @{u} m/s. It is replaced by water that rises evenly through a strip @{W} km wide. How many meters does that water rise in a day of 86,400 s? The figure is not to scale.
        figures:
          - alt: Seen from the side, water rises in a strip @{W} km wide beside the land, and leaves seaward in a layer @{d} m thick.
            diagram: |
              rect 0,2 7,3 fill blue
              rect 7,0 9,3.4 "Land" fill gray
              arrow 3.5,2.5 1,2.5 orange
              arrow 4.7,0.5 4.7,1.9 green
              arrow 6.2,0.5 6.2,1.9 green
              dim 0,2 0,3 "@{d} m" left
              dim 4,0.3 7,0.3 "@{W} km" below
        number:
          answer: Q / (1000 * W)
          decimals: 1
          unit: m
          slips:
            - value: Q / W
              why: That leaves the strip's width in kilometers while the other lengths are in meters.
            - value: u * 86400
              why: That is how far the surface layer moves in a day. The rising water is spread over a much wider opening.
        verify: near(answer / 86400 * W * 1000 * 500, u * d * 500)
        steps:
          - title: Find the water that leaves one meter of coast
            text: |
              It passes through an opening 1 m wide and @{d} m deep. In cubic meters a day,
              $$@{d} \times @{u} \times 86{,}400 = @{commas(Q)}$$
          - title: Find the area through which it is replaced
            text: |
              The same meter of coast has a strip reaching @{W} km out to sea, with an area of @{commas(1000 * W)} m².
          - title: Spread the volume over that area
            text: |
              As much must rise as leaves.
              $$\frac{@{commas(Q)}}{@{commas(1000 * W)}} \approx @{fix(Q / (1000 * W), 1)}\ \text{m}$$
        takeaway: Upwelling is only meters a day, because a thin outflow is replaced across a wide strip.
  - id: el-nino-and-tides
    title: El Niño and the Tides
    cards:
      - title: The Pacific seesaw
        text: |
          Trade winds normally pile warm water near Indonesia, where air rises and rain falls. Off Peru, the **thermocline**, the boundary above the cold deep water, is shallow, so upwelling brings up cold water and nutrients.

          In **El Niño**, the trades weaken. Warm water and rain shift east, and the eastern thermocline deepens. The smaller contrast in temperature weakens the trades further. **La Niña** is the opposite, with strong trades and a colder east.

          An **anomaly** is a reading minus the normal for that season. A central-eastern Pacific anomaly that stays beyond 0.5 °C either way for months marks an event.
      - title: Two sets of tidal bulges
        text: |
          The Moon stretches the ocean into **two** bulges, one toward it and one away. The Sun does the same, a little under half as strongly.

          At new and full moon, the bulges line up and add, giving **spring tides**. These have the highest highs and lowest lows, so the largest **range**. At the quarter moons, shown here, the Sun's effect subtracts, giving small **neap tides**.

          The phases repeat every 29.5 days, running from new to first quarter, full and third quarter.
        figures:
          - alt: The Sun is to the left of Earth, and the Moon is at a right angle to that line.
            diagram: |
              circle -6,0 1 "Sun" fill orange
              circle 0,0 0.6 fill blue
              text 0.7,0 "Earth" right
              circle 0,2.4 0.3 fill gray
              text 0.4,2.4 "Moon" right
              line -5,0 -0.6,0 dashed gray
              line 0,0.6 0,2.1 dashed gray
              height 110
    problems:
      - id: tide-from-the-moon
        title: Tides from the Moon's position
        skill: 6
        variants:
          - {t: 0, where: on the opposite side of Earth from the Sun, key: spring}
          - {t: 270, where: at a right angle to the line from Earth to the Sun, key: neap}
        prompt: |
          The Sun, Earth and Moon are placed as shown, not to scale. How do the tides around this time compare with average ones?
        figures:
          - alt: The Moon is @{where}.
            diagram: |
              circle -6,0 1 "Sun" fill orange
              circle 0,0 2.4 dashed gray
              circle 0,0 0.5 fill blue
              text 0,0.55 "Earth" above
              point 2.4<@{t} "Moon"
              height 160
        choice:
          pick: key
          options:
            - id: spring
              text: Higher highs and lower lows
              why: That needs the three bodies in a line. Here the Sun's bulges lie in the Moon's low-water belt.
            - id: neap
              text: Lower highs and higher lows
              why: Pulls from opposite sides do not cancel, because each body raises a bulge on both sides of Earth.
            - id: up
              text: Higher highs and higher lows
              why: Tides only move water around, so larger bulges leave less of it in between.
            - id: down
              text: Lower highs and lower lows
              why: Smaller bulges draw less water from between them, so the low tides would be higher.
        steps:
          - title: Draw the bulges that each body raises
            text: |
              Each stretches the ocean along its own line to Earth, on both the near side and the far side.
          - title: Compare the two lines
            text: |
              @{key == "spring" ? "At this full moon they are the same line, so the two pairs of bulges add" : "At this quarter moon they cross at 90°, so the Sun raises the water where the Moon lowers it"}.
          - title: Describe both ends of the tide
            text: |
              This is a @{key} tide. The water swings @{key == "spring" ? "farther" : "less far"} than usual, both above and below its mean level.
        takeaway: Spring tides come at both new and full moon, and neap tides at both quarters.
      - id: days-to-the-next-neap
        title: Planning a dive
        skill: 6
        variants:
          - {d: 10, k: 3}
          - {d: 2, k: 1}
          - {d: 27, k: 5}
        let:
          w: 29.5 * k / 4
        prompt: |
          A diver wants the weak currents of a neap tide. The last new moon was @{d} days ago, and the phases repeat every 29.5 days. Ignoring any local delay, in how many days is the next neap tide?
        number:
          answer: w - d
          decimals: 0
          unit: days
          slips:
            - value: 14.75 * ceil(d / 14.75) - d
              why: That is the wait for the next new or full moon, which brings a spring tide.
            - value: w
              why: That counts from the last new moon, and @{d} of those days have already passed.
        verify: abs(cosd(360 * (d + answer) / 29.5)) < 1e-6 and answer > 0 and answer < 14.75
        steps:
          - title: Find the phases that give neap tides
            text: |
              The Sun and Moon are at right angles a quarter and three quarters of the way through each cycle.
          - title: Put those phases on the calendar
            text: |
              Counting from the last new moon, they fall at about 7.4 and 22.1 days, and then at 36.9 days in the next cycle.
          - title: Count on to the next of them
            text: |
              Today is day @{d}, so the wait is $@{fix(w, 1)} - @{d} \approx @{fix(w - d, 0)}$ days.
        takeaway: Neap tides come about every two weeks, midway between the spring tides.
      - id: suns-share-of-the-tide
        title: Separating the Sun from the Moon
        skill: 6
        kind: chain
        variants:
          - {S: 4.4, N: 1.6}
          - {S: 2.8, N: 1.2}
          - {S: 7.0, N: 3.0}
        prompt: |
          A harbor's tidal range is @{S} m just after full moon and @{N} m just after a quarter moon. Assume that the Sun's and Moon's tides simply add or subtract. What range would the **Sun alone** produce?
        number:
          answer: (S - N) / 2
          unit: m
          slips:
            - value: S - N
              why: That change goes from adding the Sun's tide to subtracting it, so it holds the Sun's range twice.
            - value: (S + N) / 2
              why: That is the Moon's range, which lies midway between the spring and neap values.
        verify: moon = S - answer; near(abs(moon + polar(answer, 180)), N) and moon > answer
        steps:
          - title: Say how the two tides combine at each phase
            text: |
              Call the Moon's range $m$ and the Sun's $s$. They are in step at full moon and opposed at the quarter.
              $$\begin{aligned} m + s &= @{S} \\ m - s &= @{N} \end{aligned}$$
          - title: Remove the Moon's part
            text: |
              Subtracting the equations leaves $2s = @{S - N}$, so the Sun's range is @{(S - N) / 2} m.
          - title: Check against the Moon
            text: |
              The Moon's range is then @{(S + N) / 2} m. The Sun's is @{fix(100 * (S - N) / (S + N), 0)}% of that, a little under half.
        takeaway: Spring and neap ranges differ by twice the Sun's contribution.
      - id: el-nino-chain
        title: From the winds to the fish
        skill: 5
        prompt: |
          An El Niño is set off by a change in the wind. Order these events so that each causes the next.
        order:
          - text: The trade winds slacken
            why: They were what held the warm water in the west.
          - text: The warm layer thickens off Peru
            why: The water that was piled up in the west spreads back east.
          - text: Upwelling brings up fewer nutrients
            why: It now draws from the warm layer and not the rich water beneath it.
          - text: Plankton become scarce
            why: Their growth depends on nutrients from below.
          - text: Anchovy catches fall
            why: The fish starve or move away when their food fails.
        steps:
          - title: Ask what the wind was holding in place
            text: |
              The trades keep warm water heaped in the west. When they ease, the thermocline sinks in the east.
          - title: Follow the effect on upwelling
            text: |
              Water still rises along the coast, but from above the deepened thermocline, where nutrients are scarce.
          - title: Go up the food chain
            text: |
              Fewer nutrients support fewer plankton, and so fewer fish.
        takeaway: El Niño starves Peru's fishery by pushing the nutrient-rich water out of reach.
      - id: tilt-of-the-thermocline
        title: A thermocline across the Pacific
        skill: 5
        kind: chain
        variants:
          - {w: 120, z: 105, key: ninoDry, state: El Niño}
          - {w: 190, z: 20, key: ninaWet, state: La Niña}
        prompt: |
          Buoys along the equator measure the depth of the thermocline, from near Indonesia in the west to South America in the east. The pattern has lasted for months. What is the state of the Pacific, and what is likely in Indonesia?
        figures:
          - alt: The normal thermocline rises from 155 m deep in the west to 50 m in the east. Now it is at @{w} m in the west and @{z} m in the east.
            plot: |
              x 0..15 "Distance east (1000 km)" step=5
              y 200..0 "Depth (m)" step=50
              line 0,155 15,50 "Normal" dashed at=@{w > 155 ? 4 : 2} @{w > 155 ? "above" : "below"}
              line 0,@{w} 15,@{z} "Now" at=13
        choice:
          pick: key
          options:
            - id: ninoDry
              text: El Niño, with drought
              why: El Niño flattens the thermocline, and this one is steeper than normal.
            - id: ninoWet
              text: El Niño, with heavy rain
              why: In El Niño, the warmest water and its rain move east, away from Indonesia.
            - id: ninaDry
              text: La Niña, with drought
              why: La Niña gathers warm water around Indonesia, which feeds more rain there.
            - id: ninaWet
              text: La Niña, with heavy rain
              why: La Niña's strong trades steepen the thermocline, and this one is nearly flat.
        steps:
          - title: Compare the tilt with normal
            text: |
              The west is normally 105 m deeper than the east. Now the difference is $@{w} - @{z} = @{w - z}$ m.
          - title: Infer the winds
            text: |
              The trades hold up the tilt, so they must be @{w - z > 105 ? "stronger" : "weaker"} than usual. That is @{state}.
          - title: Let the rain follow the warm water
            text: |
              @{w - z > 105 ? "Extra warm water in the west makes more air rise there, so Indonesia is wetter than usual" : "Warm water and rising air have shifted east, so Indonesia is drier than usual"}.
        takeaway: A flat Pacific thermocline signals El Niño, and an unusually steep one signals La Niña.
