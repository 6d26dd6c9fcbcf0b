skills:
  - Find the sunlight that a surface absorbs from its albedo
  - Find a planet's effective temperature
  - Use a one-layer model of the greenhouse effect
  - Explain a region's climate from latitude, mountains and the sea
  - Read past climates from oxygen isotopes
  - Link changes in Earth's orbit to the growth of ice sheets
lessons:
  - id: sunlight-in-heat-out
    title: Sunlight In, Heat Out
    cards:
      - title: Albedo is the share reflected
        text: |
          A surface's **albedo** $a$ is the fraction of sunlight that it reflects, so it absorbs the fraction $1 - a$. Grass with an albedo of 0.25 absorbs 450 of every 600 watts.

          A planet blocks a **disk** of sunlight, but its whole sphere has four times that area. If the beam carries $S$ watts per square meter, the average absorbed over day and night and all latitudes is
          $$F = \frac{S(1 - a)}{4}$$
        figures:
          - alt: Parallel rays of sunlight strike one side of a planet, while infrared leaves it in all directions.
            diagram: |
              circle 0,0 1.5 fill blue
              arrow -6,1.1 -2.8,1.1 orange
              arrow -6,0 -2.8,0 orange
              arrow -6,-1.1 -2.8,-1.1 orange
              text -4.4,1.8 "Sunlight" orange
              arrow 1.6<0 2.5<0 "Infrared" red
              arrow 1.6<60 2.5<60 red
              arrow 1.6<120 2.5<120 red
              arrow 1.6<180 2.5<180 red
              arrow 1.6<240 2.5<240 red
              arrow 1.6<300 2.5<300 red
              height 130
      - title: Warm enough to shed what comes in
        text: |
          An ideal surface at a temperature $T$, in **kelvins**, radiates $\sigma T^4$ watts per square meter. The constant $\sigma$ is $5.67 \times 10^{-8}$ in SI units. Doubling the temperature gives 16 times the radiation.

          A planet warms or cools until it emits as much as it absorbs. That sets its **effective temperature**.
          $$T_e = \left(\frac{F}{\sigma}\right)^{1/4}$$
          A fourth root is a square root taken twice. A planet that absorbs an average of 100 W/m² settles at about 205 K.
    problems:
      - id: rank-absorbed-sunlight
        title: Four surfaces in the sun
        skill: 1
        prompt: |
          Each surface is listed with the sunlight that reaches it and its albedo. Order them by the power that a square meter **absorbs**, least first.
        order:
          - text: Snow, 800 W/m², albedo 0.85
            why: It gets the most light, but keeps only 120 W/m².
          - text: Ocean, 200 W/m², albedo 0.10
            why: It keeps nearly all of its weak light, which is 180 W/m².
          - text: Sand, 500 W/m², albedo 0.40
            why: It keeps 60% of its light, or 300 W/m².
          - text: Forest, 400 W/m², albedo 0.15
            why: It gets less light than the sand, but is dark enough to keep 340 W/m².
        verify: 800 - 680 < 200 - 20 and 200 - 20 < 500 - 200 and 500 - 200 < 400 - 60
        steps:
          - title: Turn each albedo into the share that stays
            text: |
              Albedo is the part reflected. Snow absorbs the other 0.15, ocean 0.90, sand 0.60 and forest 0.85.
          - title: Apply each share to its own sunlight
            text: |
              In W/m²,
              $$\begin{aligned} 0.15 \times 800 &= 120 \\ 0.90 \times 200 &= 180 \\ 0.60 \times 500 &= 300 \\ 0.85 \times 400 &= 340 \end{aligned}$$
          - title: Compare the results
            text: |
              Neither the sunniest surface nor the darkest absorbs the most, since both factors count.
        takeaway: Absorbed sunlight is the incoming light times one minus the albedo.
      - id: shrinking-sea-ice
        title: Sunlight on a thawing sea
        skill: 1
        kind: chain
        variants:
          - {S: 250, p: 80, q: 40}
          - {S: 200, p: 90, q: 60}
          - {S: 280, p: 70, q: 20}
        let:
          A: (0.6 * p + 0.1 * (100 - p)) / 100
          B: (0.6 * q + 0.1 * (100 - q)) / 100
        prompt: |
          In summer, @{S} W/m² of sunlight reaches a polar sea. Its ice has an albedo of 0.6, and its open water 0.1. The ice cover falls from @{p}% to @{q}%. Averaged over the whole sea, how much **more** sunlight is absorbed?
        number:
          answer: S * (A - B)
          unit: W/m²
          slips:
            - value: S * 0.5
              why: That is the gain where ice has turned to water, which is only @{p - q}% of the sea.
            - value: S * 0.9 * (p - q) / 100
              why: That counts all that the new water absorbs, but the ice there was already absorbing some light.
        verify: kept(c) = S * (0.4 * c + 0.9 * (100 - c)) / 100; near(kept(p) + answer, kept(q))
        steps:
          - title: Find the gain where ice gives way to water
            text: |
              The absorbed share rises from 0.4 to 0.9. In W/m²,
              $$@{S} \times (0.9 - 0.4) = @{S / 2}$$
          - title: Find how much of the sea has changed
            text: |
              It is $@{p} - @{q} = @{p - q}$ percent of the area. The rest absorbs what it did before.
          - title: Average the gain over the whole sea
            text: |
              This extra heat goes on to melt more ice.
              $$@{(p - q) / 100} \times @{S / 2} = @{S * (p - q) / 200}\ \text{W/m}^2$$
        takeaway: Weight a change of albedo by the share of the area that it affects.
      - id: effective-temperature
        title: A planet's temperature from space
        skill: 2
        variants:
          - {name: Mars, S: 586, a: 0.25}
          - {name: Venus, S: 2600, a: 0.76}
          - {name: Earth, S: 1360, a: 0.30}
        let:
          F: S * (1 - a) / 4
          T: (F / 5.67e-8)^0.25
        prompt: |
          Sunlight arrives at @{name} with @{S} W/m², and the planet's albedo is @{a}. What is its effective temperature? Use $\sigma = 5.67 \times 10^{-8}$ W/(m²·K⁴).
        number:
          answer: T
          decimals: 0
          unit: K
          slips:
            - value: (4 * F / 5.67e-8)^0.25
              why: That gives every square meter the full beam. The sphere has four times the area of the disk that it blocks.
            - value: (S * a / 4 / 5.67e-8)^0.25
              why: That uses the reflected share of the light, which does not heat the planet.
            - value: (S / 4 / 5.67e-8)^0.25
              why: That has the planet absorbing all of its sunlight.
        verify: near(4 * pi * 9 * 5.67e-8 * answer^4 + pi * 9 * S * a, pi * 9 * S)
        steps:
          - title: Find the average sunlight that is absorbed
            text: |
              Remove the reflected share, and spread the rest over the whole sphere.
              $$\frac{@{S} \times @{1 - a}}{4} \approx @{fix(F, 1)}\ \text{W/m}^2$$
          - title: Make the planet emit the same amount
            text: |
              At a steady temperature, $\sigma T^4$ equals that value.
              $$T^4 = \frac{@{fix(F, 1)}}{5.67 \times 10^{-8}} \approx @{sci(T^4, 3)}$$
          - title: Undo the fourth power
            text: |
              Take the square root twice.
              $$T = (@{sci(T^4, 3)})^{1/4} \approx @{fix(T, 0)}\ \text{K}$$
        takeaway: A planet's effective temperature depends on the light that it absorbs, not just the light that reaches it.
      - id: satellite-budget
        title: A budget measured from orbit
        skill: 1
        kind: chain
        variants:
          - {S: 1200, a: 0.30, out: 204}
          - {S: 1600, a: 0.40, out: 245}
          - {S: 1000, a: 0.20, out: 197}
        let:
          F: S * (1 - a) / 4
        prompt: |
          A probe finds that a planet has an albedo of @{a}. The figure gives the beam of starlight that strikes it, and the infrared that it emits, averaged over its whole surface. What is its net gain or loss for each square meter?
        figures:
          - alt: A beam of @{S} W/m² strikes a planet, which emits an average of @{out} W/m² of infrared.
            diagram: |
              circle 0,0 1.3 fill blue
              arrow -5.5,0.7 -1.6,0.7 "@{S} W/m²" orange mid above
              arrow -5.5,-0.7 -1.6,-0.7 "Beam" orange mid below
              arrow 1.4<40 2.6<40 red
              arrow 1.4<-40 2.6<-40 red
              text 3.6,0 "Infrared" "@{out} W/m²" red
              height 120
        choice:
          show: 'A @{it > 0 ? "gain" : "loss"} of @{fix(abs(it), 0)} W'
          right: {value: F - out}
          wrong:
            - value: 4 * F - out
              why: That sets the full beam against an average over the sphere, which has four times the area.
            - value: S / 4 - out
              why: That leaves out the reflected light, which also carries energy away.
            - value: S * a / 4 - out
              why: That takes the albedo as the share absorbed, but it is the share reflected.
        verify: near(pi * S - pi * S * a - 4 * pi * out, 4 * pi * answer)
        steps:
          - title: Put the starlight on the same footing as the infrared
            text: |
              Averaged over the sphere, the beam gives $@{S}/4 = @{S / 4}$ W/m².
          - title: Keep the part that is absorbed
            text: |
              The planet reflects @{100 * a}%, which leaves $@{1 - a} \times @{S / 4} = @{F}$ W/m².
          - title: Subtract what is emitted
            text: |
              The balance is $@{F} - @{out} = @{F - out}$ W/m². The planet will @{F > out ? "warm" : "cool"} until its infrared matches what it absorbs.
        takeaway: A planet warms whenever it absorbs more than it emits.
      - id: farther-from-the-star
        title: The same planet, farther out
        skill: 2
        kind: chain
        variants:
          - {T: 280, n: 4}
          - {T: 360, n: 9}
          - {T: 300, n: 2.25}
        prompt: |
          A planet has an effective temperature of @{T} K. A second planet, with the same albedo, is @{n} times as far from the same star. Starlight weakens with the square of distance. What is the second planet's effective temperature?
        number:
          answer: T / sqrt(n)
          decimals: 0
          unit: K
          slips:
            - value: T / n^2
              why: That makes the temperature proportional to the light. It is the fourth power of the temperature that is.
            - value: T / n^0.25
              why: That weakens the light by only @{n} times, leaving out the square of the distance.
        verify: near(5.67e-8 * answer^4 * 4 * pi * n^2, 5.67e-8 * T^4 * 4 * pi)
        steps:
          - title: Compare the light that the two planets absorb
            text: |
              The albedos match, so the second gets less by a factor of $@{n}^2 = @{n^2}$.
          - title: Turn that into a ratio of temperatures
            text: |
              It must emit less by the same factor, and emission goes as $T^4$.
              $$@{n^2}^{1/4} = @{sqrt(n)}$$
          - title: Scale the first planet's temperature
            text: |
              Ratios work because the temperature is in kelvins.
              $$\frac{@{T}}{@{sqrt(n)}} = @{T / sqrt(n)}\ \text{K}$$
        takeaway: Temperature follows the fourth root of absorbed light, so it changes far less than the light does.
  - id: greenhouse-and-regions
    title: The Greenhouse and Regional Climates
    cards:
      - title: A one-layer greenhouse
        text: |
          Model the air as one layer that lets sunlight through but absorbs all of the ground's infrared. The layer radiates equally **up and down**.

          If the planet absorbs $F$ of sunlight, the layer must send $F$ to space, so it also sends $F$ down. The ground receives $2F$ and must emit $2F$. Since emission goes as $T^4$,
          $$T_s = 2^{1/4}\,T_e$$
          An effective temperature of 200 K gives a surface at 238 K. A real atmosphere lets some infrared through. In every case, each level settles where its energy in equals its energy out.
        figures:
          - alt: Sunlight F reaches the ground. The ground sends 2F up to a layer, which sends F to space and F back down.
            diagram: |
              ground 0,0 9,0
              rect 2.5,2 9,2.9 "Layer" fill blue
              arrow 1.2,4.4 1.2,0.1 "F" orange mid left
              arrow 4,0.1 4,1.9 "2F" red mid left
              arrow 7.3,1.9 7.3,0.1 "F" red mid right
              arrow 7.3,3 7.3,4.4 "F" red mid right
              height 140
      - title: What shapes a region's climate
        text: |
          **Latitude** sets the sunlight and the rain belts. Air rises near the equator, cools and rains. It sinks near 30°, warming and drying into deserts. In both hemispheres, the tropical **trade winds** come from the east, and the midlatitude **westerlies** come from the west.

          **Mountains** wring rain from air on their windward side, and leave a dry **rain shadow** behind them. High ground is also colder.

          The **sea** warms and cools slowly, so places downwind of it have mild seasons. A cold current cools and steadies the air, bringing fog but little rain.
    problems:
      - id: one-layer-surface
        title: The ground under one layer
        skill: 3
        variants:
          - {C: -18}
          - {C: -3}
          - {C: -28}
        let:
          K: C + 273
        prompt: |
          A planet's effective temperature is @{C} °C. Its atmosphere acts as one layer that passes all sunlight and absorbs all infrared. What is its surface temperature, in **°C**? Take 0 °C as 273 K.
        number:
          answer: 2^0.25 * K - 273
          decimals: 0
          unit: °C
          slips:
            - value: 2 * K - 273
              why: That doubles the temperature. It is the emission, which goes as the fourth power, that doubles.
            - value: 2^0.25 * C
              why: That scales the Celsius value, but the radiation law works only in kelvins.
        verify: ground = iterate(f(g) = (C + 273)^4 + g / 2, 0, 60); near((answer + 273)^4, ground)
        steps:
          - title: Move to the scale that radiation follows
            text: |
              The effective temperature is $@{C} + 273 = @{K}$ K.
          - title: Let the ground shed both of its inputs
            text: |
              It receives the sunlight and as much again from the layer, so its $T^4$ must double.
              $$2^{1/4} \times @{K} \approx @{fix(2^0.25 * K, 1)}\ \text{K}$$
          - title: Return to Celsius
            text: |
              That is about @{fix(2^0.25 * K - 273, 0)} °C, so the layer adds about @{fix((2^0.25 - 1) * K, 0)} degrees.
        takeaway: One fully absorbing layer raises the surface's kelvin temperature by about 19%.
      - id: four-places
        title: Four places and their climates
        skill: 4
        prompt: |
          Match each lowland place to its most likely climate.
        match:
          - left: An island on the equator
            right: Hot, with rain all year
            why: Moist air rises there in every season.
          - left: A coast at 23° S, by a cold current
            right: Often foggy, but almost rainless
            why: Sinking air above and a chilled layer below both stop rain clouds from growing.
          - left: A west coast at 50° N
            right: Damp, with mild winters
            why: The westerlies bring moist air from an ocean that cools only slowly.
          - left: A continent's center at 50° N
            right: Warm summers, bitter winters
            why: Land heats and cools quickly, and the sea is too far off to moderate it.
        steps:
          - title: Place the two tropical sites under rising or sinking air
            text: |
              The equator has rising air and rain. The subtropical coast has sinking air, and its cold water adds only fog.
          - title: Find where the midlatitude air comes from
            text: |
              At 50° N it comes from the west, so a west coast gets ocean air.
          - title: Compare the two sites at that latitude
            text: |
              They get the same sunlight above the clouds, but only the coast has the sea's stored heat in winter.
        takeaway: Start from latitude, and then adjust for what lies upwind.
      - id: which-town-is-dry
        title: Towns on either side of a range
        skill: 4
        kind: chain
        variants:
          - {lat: 45° S, belt: westerlies, src: west, wet: P, dry: Q, key: qSinks}
          - {lat: 18° N, belt: trade winds, src: east, wet: Q, dry: P, key: pSinks}
        prompt: |
          A mountainous island lies at @{lat}, in the usual wind belt for that latitude. Which town is drier, and why?
        figures:
          - alt: A high range runs down the middle of an island. Town P is at its western foot, and town Q at its eastern foot.
            diagram: |
              polygon 0,0 1.8,0.3 5,3 8.2,0.3 10,0 fill gray
              line -1,0 11,0 blue thick
              point 1.5,0.25 "P" above
              point 8.5,0.25 "Q" above
              text 0,-0.7 "West"
              text 10,-0.7 "East"
              height 130
        choice:
          pick: key
          options:
            - id: pSinks
              text: P, as the air sinks and warms there
              why: That needs a wind from the east, but at @{lat} it usually comes from the west.
            - id: qSinks
              text: Q, as the air sinks and warms there
              why: That needs a wind from the west, but at @{lat} it usually comes from the east.
            - id: pRises
              text: P, as the air rises and cools there
              why: Cooling brings air to saturation, so a town under rising air is the wet one.
            - id: qRises
              text: Q, as the air rises and cools there
              why: Air that rises does lose its water, but it drops that water as rain on the slope below.
        steps:
          - title: Find the prevailing wind
            text: |
              At @{lat}, the island is in the @{belt}, which come from the @{src}.
          - title: Follow the air up the range
            text: |
              It climbs above @{wet}, cools to saturation and rains.
          - title: Follow it down again
            text: |
              It has lost water, and it warms as it sinks, so its clouds evaporate. Town @{dry} is in the rain shadow.
        takeaway: A rain shadow lies east of a range in the westerlies, and west of it in the trade winds.
      - id: after-adding-greenhouse-gas
        title: After the air absorbs more
        skill: 3
        kind: chain
        prompt: |
          A planet is in energy balance. Its cold upper air suddenly becomes a better absorber of infrared, while the absorbed sunlight stays fixed. What happens to the total infrared that escapes to space?
        choice:
          right: It drops, then returns to its old value
          wrong:
            - text: It drops, and stays at the lower value
              why: The planet would then gain energy forever. As it warms, it emits more.
            - text: It drops, then settles above its old value
              why: The warmer ground emits more, but what escapes in the end must equal the unchanged sunlight.
            - text: It rises, then returns to its old value
              why: The cold air emits less than the warm ground that it now hides, so the first change is a drop.
        steps:
          - title: Look at the moment before anything has warmed
            text: |
              More of the warm ground's radiation is absorbed, and is replaced by weaker radiation from cold air. Less escapes.
          - title: Follow the surplus
            text: |
              The planet now takes in more than it loses, so it warms and its emission climbs.
          - title: Find where the warming stops
            text: |
              It stops when the escaping infrared again equals the absorbed sunlight. The outflow is what it was, but the surface is warmer.
        takeaway: A stronger greenhouse means that a warmer surface is needed to send the same energy to space.
      - id: leaky-layer
        title: A layer that lets some heat through
        skill: 3
        kind: chain
        variants:
          - {F: 240, p: 80}
          - {F: 210, p: 60}
          - {F: 234, p: 70}
        let:
          k: 1 - p / 200
          G: F / k
        prompt: |
          The ground absorbs @{F} W/m² of sunlight and emits infrared $G$. A layer of air absorbs @{p}% of $G$, and radiates half of that up and half down. The rest passes through. What is the ground's steady temperature? Use $\sigma = 5.67 \times 10^{-8}$ W/(m²·K⁴).
        figures:
          - alt: The ground absorbs @{F} W/m² and emits G. Of that, @{100 - p}% passes through a layer. The layer radiates both up and down.
            diagram: |
              ground 0,0 9,0
              rect 2.5,2 9,2.9 "Layer" fill blue
              arrow 1.2,4.4 1.2,0.1 "@{F} W/m²" orange tail
              arrow 4,0.1 4,1.9 "G" red mid left
              arrow 4,3 4,4.4 "@{100 - p}% of G" red dashed mid right
              arrow 8.2,1.9 8.2,0.1 red
              arrow 8.2,3 8.2,4.4 red
              height 170
        number:
          answer: (G / 5.67e-8)^0.25
          decimals: 0
          unit: K
          slips:
            - value: (F / (1 - p / 100) / 5.67e-8)^0.25
              why: That lets only the leak reach space, but the layer also radiates upward.
            - value: (2 * F / 5.67e-8)^0.25
              why: That is for a layer that absorbs all of the infrared.
            - value: (F / 5.67e-8)^0.25
              why: That is the effective temperature, with no infrared coming back from the layer.
        verify: near(5.67e-8 * answer^4, iterate(f(g) = F + g * p / 200, 0, 60))
        steps:
          - title: Add up the infrared that reaches space
            text: |
              The leak carries @{100 - p}% of $G$, and the layer sends up another @{p / 2}%. Together they make $@{k}G$.
          - title: Balance the planet as a whole
            text: |
              What escapes must equal the absorbed sunlight.
              $$G = \frac{@{F}}{@{k}} = @{G}\ \text{W/m}^2$$
          - title: Find the temperature that emits this much
            text: |
              Solve $\sigma T^4 = G$.
              $$\left(\frac{@{G}}{5.67 \times 10^{-8}}\right)^{1/4} \approx @{fix((G / 5.67e-8)^0.25, 0)}\ \text{K}$$
        takeaway: The more infrared the air absorbs, the more the ground must emit to keep the planet in balance.
  - id: ice-ages
    title: Ice Ages
    cards:
      - title: Heavy oxygen falls out first
        text: |
          Water with heavy oxygen-18 evaporates less readily than ordinary water, and condenses more readily. The more that air cools on its way to an ice sheet, the less oxygen-18 is left for its snow.

          The value **δ¹⁸O** compares a sample with seawater, in parts per thousand (‰). In **ice**, more negative means **colder**. At 0.5‰ per degree, a fall of 2‰ means 4 °C of cooling.

          Growing ice sheets lock up light water and leave the sea heavier. So in **seafloor shells**, a **higher** δ¹⁸O means more ice and colder water.
      - title: Ice sheets grow in cool summers
        text: |
          Far northern winters are always cold enough for snow. Ice builds up when **summers** are too cool to melt it all. Three slow cycles change the summer sunlight.

          - The **tilt** of the axis swings between about 22° and 24.5° every 41,000 years. More tilt means stronger seasons.
          - **Precession**, a wobble of the axis, shifts the season in which Earth is nearest the Sun, in about 23,000 years.
          - **Eccentricity**, the stretch of the orbit, varies over 100,000 years.

          New ice reflects more sunlight, and cooling oceans take up carbon dioxide. Both enlarge the change.
    problems:
      - id: cooling-from-an-ice-core
        title: An ice age in a core
        skill: 5
        variants:
          - {a: -50, b: -56, k: 0.75}
          - {a: -34, b: -42, k: 0.5}
          - {a: -44, b: -50, k: 0.8}
        prompt: |
          The graph is a simplified record from an ice core. At this site, δ¹⁸O changes by @{k}‰ for each degree Celsius. What was the temperature 20,000 years ago, compared with today? Give colder as negative.
        figures:
          - alt: The value is @{a}‰ from today back to 10 thousand years ago, and @{b}‰ from 18 to 25 thousand years ago.
            plot: |
              x 0..25 "Age (thousand years)" step=5
              y @{b - 2}..@{a + 2} "δ^{18}O (‰)" step=2
              line 0,@{a} 10,@{a} 18,@{b} 25,@{b}
        number:
          answer: (b - a) / k
          decimals: 1
          unit: °C
          slips:
            - value: (b - a) * k
              why: That multiplies by the calibration. Each degree accounts for @{k}‰, so divide.
            - value: (a - b) / k
              why: That makes the past warmer, but ice with less oxygen-18 fell from colder air.
            - value: b / k
              why: That converts the old value alone, in place of its difference from today's.
        verify: near(a + k * answer, b)
        steps:
          - title: Read the old ice and the new
            text: |
              The value is @{b}‰ at 20,000 years, and @{a}‰ today.
          - title: Find the shift, with its sign
            text: |
              The old snow had lost more of its heavy oxygen.
              $$@{b} - (@{a}) = @{b - a}$$
          - title: Convert the shift to degrees
            text: |
              In °C, the site differed from today by
              $$\frac{@{b - a}}{@{k}} = @{(b - a) / k}$$
        takeaway: In an ice core, more negative oxygen isotope values mean colder times.
      - id: three-orbital-cycles
        title: What each cycle changes
        skill: 6
        kind: recall
        prompt: |
          Match each slow change in Earth's motion to its direct effect.
        match:
          - left: The tilt increases
            right: Summers strengthen at both poles
            why: Each pole leans farther toward the Sun in its own summer.
          - left: The axis precesses
            right: The closest approach changes season
            why: The axis points a new way, so summer falls at a different place on the orbit.
          - left: The orbit grows rounder
            right: The Sun's distance varies less
            why: On a circle, Earth is equally far from the Sun all year.
        steps:
          - title: Separate the orbit from the axis
            text: |
              Only the orbit's shape decides how much the distance to the Sun changes in a year.
          - title: Consider how far the axis leans
            text: |
              A larger lean lifts the summer Sun higher at high latitudes, in both hemispheres.
          - title: Consider which way it leans
            text: |
              The direction decides where on the orbit each season falls, and so which one is nearest the Sun.
        takeaway: The orbital cycles mostly move sunlight between seasons and latitudes, and hardly change its total.
      - id: ice-and-shells
        title: Two records of one cold spell
        skill: 5
        kind: chain
        prompt: |
          The climate cools and large ice sheets grow. How does δ¹⁸O change in new polar snow, and in new shells on the seafloor?
        choice:
          right: It falls in snow and rises in shells
          wrong:
            - text: It falls in both snow and shells
              why: The light water stored on land came out of the sea, so the sea cannot become lighter too.
            - text: It rises in snow and falls in shells
              why: That has heavy water reaching the poles more easily, but it rains out on the way.
            - text: It rises in both the snow and the shells
              why: The sea grows slightly heavier, but colder air loses far more of its heavy water before it snows.
        steps:
          - title: Follow the vapor toward the pole
            text: |
              Heavy molecules condense first. In a colder climate more of the vapor falls out on the way, so the last snow is poorer in oxygen-18.
          - title: Ask what is left in the sea
            text: |
              That light snow stays on land, so the remaining seawater is richer in oxygen-18.
          - title: Pass the signal to the shells
            text: |
              They take their oxygen from that water, and take up still more of the heavy kind in the cold.
        takeaway: Ice cores and seafloor shells record the same ice age with opposite isotope shifts.
      - id: orbit-for-an-ice-sheet
        title: An orbit and an ice sheet
        skill: 6
        kind: chain
        variants:
          - {goal: grow, need: cool, lean: small, month: December, key: lowDec}
          - {goal: melt, need: hot, lean: large, month: June, key: highJun}
        prompt: |
          Which tilt of the axis, and which month of closest approach to the Sun, would do most to **@{goal}** an ice sheet in northern Canada?
        choice:
          pick: key
          options:
            - id: lowDec
              text: 22.2°, closest in December
              why: Both choices weaken the northern summer, which lets snow survive.
            - id: lowJun
              text: 22.2°, closest in June
              why: These work against each other. The small tilt cools the summer, but being near the Sun warms it.
            - id: highDec
              text: 24.4°, closest in December
              why: These partly cancel. The distant summer Sun is weaker, but the large tilt lifts it higher.
            - id: highJun
              text: 24.4°, closest in June
              why: That gives the coldest winters, but also the hottest summers, which melt all of the snow.
        steps:
          - title: Choose the season that controls the ice
            text: |
              Snow falls every winter, so what matters is how much melts. To @{goal} the ice, summers must be @{need}.
          - title: Choose the tilt
            text: |
              More tilt gives a higher summer Sun and longer days, so we want a @{lean} tilt.
          - title: Choose the timing
            text: |
              Northern summer begins in June. Earth should be @{goal == "grow" ? "farthest from" : "nearest to"} the Sun then, so its closest approach is in @{month}.
        takeaway: Northern summer sunlight, and not winter cold, decides whether ice sheets grow.
      - id: snow-that-survives
        title: When snow outlasts the summer
        skill: 6
        kind: chain
        variants:
          - {snow: 0.6, melt: 1.2, k: 0.02}
          - {snow: 0.5, melt: 0.8, k: 0.03}
          - {snow: 0.4, melt: 0.9, k: 0.025}
        let:
          d: (melt - snow) / k
        prompt: |
          In a model, a bare plateau gets @{snow} m of water as snow each year. At first, summer could melt @{melt} m. Each fall of 1 W/m² in summer sunlight cuts that by @{k} m. The orbit changes the sunlight as shown. After how many thousand years does ice start to build up?
        figures:
          - alt: Summer sunlight falls in a straight line from 500 W/m² at the start to 460 W/m² after 8 thousand years.
            plot: |
              x 0..8 "Time (thousand years)" step=1
              y 450..510 "Summer sunlight (W/m²)" step=10
              line 0,500 8,460
        number:
          answer: d / 5
          decimals: 1
          unit: thousand years
          slips:
            - value: melt / k / 5
              why: That waits for melting to stop altogether. It only has to fall below the snowfall.
            - value: d
              why: That is the fall in sunlight that is needed, in W/m². The graph gives the time that it takes.
        verify: sun(t) = 500 - 40 * t / 8; near(melt - k * (500 - sun(answer)), snow)
        steps:
          - title: Find how much less melting is needed
            text: |
              Snow survives once the melt is less than the snowfall, so the melt must fall by $@{melt} - @{snow} = @{melt - snow}$ m.
          - title: Turn that into sunlight
            text: |
              Each W/m² is worth @{k} m.
              $$\frac{@{melt - snow}}{@{k}} = @{d}\ \text{W/m}^2$$
          - title: Find when the sunlight has fallen that far
            text: |
              The graph starts at 500 W/m² and reaches @{500 - d} W/m² after @{d / 5} thousand years.
        takeaway: An ice sheet begins when summer melting drops below winter snowfall.
