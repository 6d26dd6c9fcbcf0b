skills:
  - Identify the atmosphere's layers from a temperature profile
  - Find relative humidity from vapor pressures
  - Estimate the height of a cloud base
  - Judge stability by comparing rising air with its surroundings
  - Predict the wind from isobars and the Coriolis effect
  - Forecast the weather as a front passes
lessons:
  - id: layers-and-moisture
    title: Layers and Moisture
    cards:
      - title: Layers follow the heat sources
        text: |
          The **troposphere** is heated by the ground, so it cools with height and overturns, making weather. Its top is the **tropopause**, roughly 8 to 18 km up.

          The **stratosphere** holds steady and then warms with height, because its ozone absorbs ultraviolet light. Warm air over cold resists mixing. The **mesosphere** has little ozone and cools again. The thin **thermosphere** is heated by the Sun's most energetic rays.

          The cooling per kilometer is the **lapse rate**. A shallow layer that warms upward, as on a clear night, is an **inversion**.
        figures:
          - alt: Temperature falls up to 11 km, holds and then rises to 50 km, falls to 85 km, and rises above that.
            plot: |
              x -100..40 "Temperature (°C)" step=20
              y 0..110 "Height (km)" step=20
              line 15,0 -56,11 -56,20 -2,48 -88,86 -40,110
      - title: How close to saturation
        text: |
          The amount of water vapor in air is given by its **vapor pressure**, in hectopascals (hPa). Condensation begins at the **saturation** vapor pressure, which nearly doubles with each 10 °C of warming.

          **Relative humidity** is the actual vapor pressure as a percent of that limit. Air with 9 hPa, where the limit is 12 hPa, has
          $$\frac{9}{12} = 75\%$$
          Warming or cooling the air changes the limit, not the vapor. The **dew point** is the temperature at which the limit has fallen to the actual vapor pressure.
    problems:
      - id: name-the-layers
        title: Four readings from a rocket
        skill: 1
        prompt: |
          A rocket measures the temperature over four stretches of its climb. Match each stretch to its layer.
        match:
          - left: Cooling upward, among rain clouds
            right: Troposphere
            why: This layer is warmed by the ground and holds nearly all of the water vapor.
          - left: Warming upward, in ozone-rich air
            right: Stratosphere
            why: Ozone absorbs ultraviolet sunlight and heats this layer from within.
          - left: Cooling upward, to about −90 °C at 85 km
            right: Mesosphere
            why: The air cools again as the ozone heating is left behind.
          - left: Warming upward, to over 500 °C
            right: Thermosphere
            why: A very small amount of gas absorbs the Sun's most energetic rays.
        steps:
          - title: Sort the stretches by their trend
            text: |
              The layers alternate. The troposphere and mesosphere cool upward, and the stratosphere and thermosphere warm upward.
          - title: Separate the two that cool
            text: |
              Rain clouds need moisture from the surface, so they belong to the lowest layer. The cold point near 85 km is the top of the mesosphere.
          - title: Separate the two that warm
            text: |
              Ozone lifts the stratosphere only to about 0 °C. Hundreds of degrees are reached only in the thermosphere.
        takeaway: Each layer of the atmosphere is defined by whether it warms or cools with height.
      - id: find-the-tropopause
        title: A weather balloon at dawn
        skill: 1
        kind: chain
        variants:
          - {s: 0, z: 12}
          - {s: 16, z: 16}
          - {s: -20, z: 8}
        let:
          cold: s + 4 - 6.5 * (z - 1)
        prompt: |
          A balloon launched after a clear night records this profile. At what height is the tropopause?
        figures:
          - alt: The air warms from the ground up to 1 km, cools steadily up to @{z} km, holds one temperature up to 20 km, and then warms up to 28 km.
            plot: |
              x 180..300 "Temperature (K)" step=20
              y 0..28 "Height (km)" step=4
              axes height=210
              line @{s + 267},0 @{s + 277},1 @{cold + 273},@{z} @{cold + 273},20 @{cold + 285},28
        choice:
          show: '@{it} km'
          right: {value: z}
          wrong:
            - value: '1'
              why: That is the top of a shallow inversion, where the ground chilled the air overnight.
            - value: '20'
              why: The warming starts there, but the steady stretch below it is already in the stratosphere.
            - value: '28'
              why: That is only where the record ends, well inside the stratosphere.
        verify: 'T(h) = h < 1 ? 10 * h : 10 - 6.5 * (min(h, z) - 1) + 1.5 * max(0, h - 20); T(answer - 0.5) > T(answer) and T(answer + 0.5) >= T(answer)'
        steps:
          - title: Recall the trend that defines the lowest layer
            text: |
              The troposphere is heated from below, so on the whole it cools with height.
          - title: Set aside the effect of the night
            text: |
              The lowest kilometer warms upward because the ground radiated its heat away. The usual cooling resumes above it.
          - title: Find where the long cooling stops
            text: |
              The temperature stops falling at @{z} km, so that is the tropopause.
        takeaway: The tropopause is where the deep cooling with height ends, not where strong warming begins.
      - id: humidity-from-dew-point
        title: Humidity from a dew point
        skill: 2
        variants:
          - {T: 25, D: 10, a: 12.3, b: 31.7}
          - {T: 30, D: 20, a: 23.4, b: 42.4}
          - {T: 30, D: 10, a: 12.3, b: 42.4}
        prompt: |
          The air is at @{T} °C and its dew point is @{D} °C. Use the saturation vapor pressures below to find its relative humidity.

          | Temperature | Saturation |
          |---|---|
          | 10 °C | 12.3 hPa |
          | 20 °C | 23.4 hPa |
          | 25 °C | 31.7 hPa |
          | 30 °C | 42.4 hPa |
        number:
          answer: 100 * a / b
          decimals: 0
          unit: '%'
          slips:
            - value: 100 * D / T
              why: That divides the two temperatures. Vapor pressure is not proportional to degrees Celsius.
            - value: 100 * (b - a) / b
              why: That is how far the air falls short of saturation.
        verify: es(t) = exp(17.62 * t / (243.12 + t)); near(answer, 100 * es(D) / es(T), 0.005)
        steps:
          - title: Find how much vapor the air really has
            text: |
              It would be just saturated at its dew point, so its vapor pressure is the table's value at @{D} °C, or @{a} hPa.
          - title: Find how much it would have at saturation
            text: |
              That depends on its real temperature. At @{T} °C, it is @{b} hPa.
          - title: Compare the amount with the limit
            text: |
              The ratio must be below 100%, since the air is warmer than its dew point.
              $$\frac{@{a}}{@{b}} \approx @{fix(100 * a / b, 0)}\%$$
        takeaway: The dew point gives the actual vapor pressure, and the temperature gives the limit.
      - id: winter-air-indoors
        title: Winter air brought indoors
        skill: 2
        kind: chain
        variants:
          - {T: 0, a: 6.1, H: 80}
          - {T: 5, a: 8.7, H: 90}
          - {T: 2, a: 7.1, H: 50}
        let:
          v: a * H / 100
        prompt: |
          Outdoor air at @{T} °C has a relative humidity of @{H}%. It is drawn into a house and warmed to 20 °C, with no water added. Saturation vapor pressure is @{a} hPa at @{T} °C and 23.4 hPa at 20 °C. What is the relative humidity indoors?
        number:
          answer: 100 * v / 23.4
          decimals: 0
          unit: '%'
          slips:
            - value: H
              why: The amount of vapor is unchanged, but it is now compared with a much higher limit.
            - value: 100 * a / 23.4
              why: That treats the outdoor air as saturated, but it had only @{H}% of @{a} hPa.
        verify: near(answer / H, exp(17.62 * T / (243.12 + T) - 17.62 * 20 / 263.12), 0.01)
        steps:
          - title: Find the quantity that the heating leaves alone
            text: |
              The air keeps its vapor pressure, which is @{H}% of the outdoor limit.
              $$@{H / 100} \times @{a} = @{v}\ \text{hPa}$$
          - title: Compare it with the indoor limit
            text: |
              Saturation now takes 23.4 hPa.
              $$\frac{@{v}}{23.4} \approx @{fix(100 * v / 23.4, 0)}\%$$
          - title: Connect it to experience
            text: |
              Air so far from saturation draws water quickly from skin and wood, which is why heated rooms feel dry.
        takeaway: Warming air lowers its relative humidity without removing any water.
      - id: cooling-to-fog
        title: How much cooling brings fog
        skill: 2
        kind: chain
        variants:
          - {T: 24, b: 30, H: 50, D: 13}
          - {T: 21, b: 25, H: 40, D: 7}
          - {T: 21, b: 25, H: 60, D: 13}
        prompt: |
          At sunset, the air is at @{T} °C with a relative humidity of @{H}%. If its vapor pressure stays the same, **by how many degrees** must it cool to become saturated?

          | Temperature | Saturation |
          |---|---|
          | 7 °C | 10 hPa |
          | 13 °C | 15 hPa |
          | 21 °C | 25 hPa |
          | 24 °C | 30 hPa |
        number:
          answer: T - D
          unit: °C
          slips:
            - value: D
              why: That is the dew point itself, and not the fall that is needed to reach it.
            - value: T * (1 - H / 100)
              why: That applies the percent to the temperature. It is a percent of the saturation vapor pressure.
        verify: es(t) = exp(17.62 * t / (243.12 + t)); near(es(T - answer), H / 100 * es(T), 0.01)
        steps:
          - title: Find the air's actual vapor pressure
            text: |
              The limit at @{T} °C is @{b} hPa, and the air has $@{H / 100} \times @{b} = @{H * b / 100}$ hPa.
          - title: Read the table backward
            text: |
              The air is saturated when the limit has dropped to @{H * b / 100} hPa. That happens at @{D} °C, its dew point.
          - title: Find the fall in temperature
            text: |
              Dew or fog can form after $@{T} - @{D} = @{T - D}$ °C of cooling.
        takeaway: Air becomes saturated when cooling brings the limit down to the vapor that it already has.
  - id: rising-air
    title: Rising Air
    cards:
      - title: Rising air cools until cloud forms
        text: |
          A rising **parcel** of air expands, and so cools by about **10 °C per kilometer**. Its dew point falls only 2 °C per kilometer. The gap between them closes by 8 °C per kilometer, and cloud begins where they meet. A gap of 4 °C at the ground gives a cloud base at 0.5 km.

          Inside the cloud, condensation releases heat, and the cooling slows to about **6 °C per kilometer**. Air that sinks with no cloud in it warms at the full 10 °C per kilometer.
        figures:
          - alt: A parcel's temperature starts at 20 °C and its dew point at 16 °C. The two lines meet at 15 °C, at a height of 0.5 km.
            plot: |
              x 12..22 "Temperature (°C)" step=2
              y 0..0.75 "Height (km)" step=0.25
              axes height=120
              line 20,0 15,0.5 "Parcel"
              line 16,0 15,0.5 "Dew point" dashed left
              point 15,0.5 "Cloud base" above
      - title: Warmer than its surroundings?
        text: |
          A lifted parcel keeps rising only while it is **warmer** than the air around it. So compare its cooling with the **lapse rate** of the surroundings, which a balloon measures.

          | Lapse rate | The air is |
          |---|---|
          | Under 6 °C/km | Stable |
          | 6 to 10 °C/km | Unstable only if saturated |
          | Over 10 °C/km | Unstable |

          If the surroundings cool by 4 °C in a kilometer, a clear parcel lifted that far ends up 6 °C colder than them, and sinks back. Air that warms with height is the most stable of all.
    problems:
      - id: cumulus-base
        title: The base of afternoon clouds
        skill: 3
        variants:
          - {T: 28, D: 16}
          - {T: 22, D: 16}
          - {T: 33, D: 13}
        prompt: |
          Air at the ground is at @{T} °C, with a dew point of @{D} °C. As it rises, it cools by 10 °C per kilometer, and its dew point falls by 2 °C per kilometer. How many **meters** up does cloud begin?
        number:
          answer: 125 * (T - D)
          unit: m
          slips:
            - value: 100 * (T - D)
              why: That holds the dew point fixed. It falls too, so the air must rise farther to catch it.
            - value: 1000 * (T - D) / 12
              why: That adds the two rates. Both values fall, so the gap closes at their difference.
        verify: near(T - 10 * answer / 1000, D - 2 * answer / 1000)
        steps:
          - title: Find how far the air is from saturation
            text: |
              Cloud needs the temperature to meet the dew point, and they start $@{T} - @{D} = @{T - D}$ °C apart.
          - title: Find how fast that gap closes
            text: |
              The temperature chases a falling target, and gains $10 - 2 = 8$ °C in each kilometer.
          - title: Find the height at which it has closed
            text: |
              All of the rising bubbles saturate here, which gives the clouds their flat bases.
              $$\frac{@{T - D}}{8} = @{(T - D) / 8}\ \text{km}$$
              That is @{125 * (T - D)} m.
        takeaway: The cloud base rises by about 125 m for each degree between the temperature and the dew point.
      - id: rank-by-stability
        title: Four layers of air
        skill: 4
        prompt: |
          Each layer is listed with its temperatures at the bottom and top, and its thickness. Order them from the **most stable** to the least stable.
        order:
          - text: 5 °C to 7 °C, over 0.5 km
            why: It warms with height, so a lifted parcel quickly becomes much colder than its surroundings.
          - text: 30 °C to 18 °C, over 3 km
            why: It has the largest drop, but that is only 4 °C per kilometer.
          - text: 12 °C to 4 °C, over 1 km
            why: At 8 °C per kilometer, a saturated parcel could keep rising.
          - text: 20 °C to 17 °C, over 0.25 km
            why: At 12 °C per kilometer, even a clear parcel stays warmer than its surroundings.
        verify: (5 - 7) / 0.5 < (30 - 18) / 3 and (30 - 18) / 3 < (12 - 4) / 1 and (12 - 4) / 1 < (20 - 17) / 0.25
        steps:
          - title: Choose the measure that controls stability
            text: |
              It is the cooling per kilometer, and not the temperature itself or the total drop.
          - title: Work it out for each layer
            text: |
              In °C per kilometer,
              $$\begin{aligned} (5 - 7)/0.5 &= -4 \\ (30 - 18)/3 &= 4 \\ (12 - 4)/1 &= 8 \\ (20 - 17)/0.25 &= 12 \end{aligned}$$
          - title: Turn the rates into a ranking
            text: |
              The faster the surroundings cool, the more easily a rising parcel stays warmer than them. Stability falls down that list.
        takeaway: The faster the surrounding air cools with height, the less stable it is.
      - id: classify-a-sounding
        title: Which parcels keep rising?
        skill: 4
        variants:
          - {a: 24, b: 8, key: cloudy}
          - {a: 20, b: 12, key: neither}
          - {a: 28, b: 4, key: both}
        let:
          g: (a - b) / 2
        prompt: |
          The graph shows the temperature of a layer of air. Two parcels start at the temperature of their surroundings and are nudged upward. The clear one cools by 10 °C per kilometer, and the cloudy one by 6 °C per kilometer. Which will keep rising?
        figures:
          - alt: The temperature falls in a straight line from @{a} °C at the ground to @{b} °C at 2 km.
            plot: |
              x 0..32 "Temperature (°C)" step=4
              y 0..2.5 "Height (km)" step=0.5
              line @{a},0 @{b},2
              point @{a},0
              point @{b},2
        choice:
          pick: key
          options:
            - id: both
              text: Both of the parcels
              why: The clear parcel cools faster than these surroundings do, so it becomes denser and sinks back.
            - id: cloudy
              text: Only the cloudy one
              why: That needs the surroundings to cool by between 6 and 10 °C per kilometer, and here it is @{g}.
            - id: clear
              text: Only the clear one
              why: The clear parcel cools faster, so it is always the less buoyant of the two.
            - id: neither
              text: Neither of the parcels
              why: Both parcels cool, but the surroundings cool faster than the cloudy one does.
        verify: 'answer == (a - 20 > b ? "both" : (a - 12 > b ? "cloudy" : "neither"))'
        steps:
          - title: Find the lapse rate of the surroundings
            text: |
              In °C per kilometer, the graph gives
              $$\frac{@{a} - @{b}}{2} = @{g}$$
          - title: Test the clear parcel
            text: |
              After a kilometer it has cooled by 10 °C, so it is @{abs(10 - g)} °C @{g > 10 ? "warmer than the air around it, and rises on" : "colder than the air around it, and sinks back"}.
          - title: Test the cloudy parcel
            text: |
              It has cooled by only 6 °C, so it is @{abs(6 - g)} °C @{g > 6 ? "warmer than the air around it, and rises on" : "colder than the air around it, and sinks back"}.
        takeaway: A parcel keeps rising when it cools more slowly than its surroundings do.
      - id: top-of-a-thermal
        title: How high a thermal climbs
        skill: 4
        kind: chain
        variants:
          - {p: 30, s: 26, u: 14}
          - {p: 27, s: 24, u: 8}
          - {p: 20, s: 18, u: 8}
        let:
          g: (s - u) / 2
        prompt: |
          The air cools steadily from @{s} °C at the ground to @{u} °C at 2 km. A dry parcel leaves a hot field at @{p} °C, and cools by 10 °C per kilometer without mixing. At what height does it stop being warmer than its surroundings?
        number:
          answer: (p - s) / (10 - g)
          decimals: 2
          unit: km
          slips:
            - value: (p - s) / 10
              why: That cools the parcel to the ground-level air temperature, but the air is also colder higher up.
            - value: (p - s) / (10 + g)
              why: That adds the two rates. Both temperatures fall, so the parcel loses its lead at their difference.
        verify: near(p - 10 * answer, s + (u - s) * answer / 2)
        steps:
          - title: Find how fast the surroundings cool
            text: |
              They lose @{s - u} °C in 2 km, which is @{g} °C per kilometer.
          - title: Find how fast the parcel loses its lead
            text: |
              It starts @{p - s} °C warmer, but cools faster by $10 - @{g} = @{10 - g}$ °C per kilometer.
          - title: Find where the lead is used up
            text: |
              Above this height, the parcel would be denser than the air around it.
              $$\frac{@{p - s}}{@{10 - g}} = @{(p - s) / (10 - g)}\ \text{km}$$
        takeaway: A warm parcel is buoyant only up to where its temperature meets that of its surroundings.
      - id: over-the-mountain
        title: Air that crosses a mountain
        skill: 3
        kind: chain
        variants:
          - {T: 20, D: 12, H: 3}
          - {T: 16, D: 12, H: 2}
          - {T: 26, D: 14, H: 3.5}
        let:
          z: (T - D) / 8
          top: T - 10 * z - 6 * (H - z)
        prompt: |
          Air at @{T} °C, with a dew point of @{D} °C, crosses this ridge and returns to its starting level. Clear air changes by 10 °C per kilometer, its dew point by 2 °C per kilometer, and cloudy air by 6 °C per kilometer. All condensed water falls out before the crest. How warm is the air at B?
        figures:
          - alt: Air rises from A over a ridge @{H} km high, and sinks to B, which is level with A.
            diagram: |
              polygon 0,0 4,3 8,0 fill gray
              arrow 0.3,1 2.9,2.95 blue
              arrow 5.1,2.95 7.7,1 orange
              point 0,0 "A" below
              point 8,0 "B" below
              dim 8.4,0 8.4,3 "@{H} km" right
              height 140
        number:
          answer: top + 10 * H
          unit: °C
          slips:
            - value: T
              why: That would be so with no rain. The heat released by condensation stays in the air.
            - value: T + 4 * H
              why: That uses the cloudy rate for the whole climb, but the air is clear below the cloud base.
        verify: base = root(f(h) = (T - 10 * h) - (D - 2 * h), 0, H); near(answer - T, (10 - 6) * (H - base))
        steps:
          - title: Find where the cooling rate changes
            text: |
              The gap of @{T - D} °C closes by 8 °C per kilometer, so cloud begins at @{z} km. By then the air has cooled by @{10 * z} °C, to @{T - 10 * z} °C.
          - title: Climb through the cloud
            text: |
              The last @{H - z} km is at the slower rate. In °C,
              $$@{T - 10 * z} - 6 \times @{H - z} = @{top}$$
          - title: Come down the far side
            text: |
              With no droplets left to evaporate, the air warms at the full rate all the way.
              $$@{top} + 10 \times @{H} = @{top + 10 * H}$$
              It arrives @{top + 10 * H - T} °C warmer than it began.
        takeaway: Air that drops rain on a mountain comes down warmer and drier than it started.
  - id: winds-and-fronts
    title: Winds and Fronts
    cards:
      - title: Pushed by pressure, turned by rotation
        text: |
          **Isobars** join places of equal pressure. Air is pushed across them from high to low, harder where they are close together. Earth's rotation deflects moving air to its **right** in the Northern Hemisphere and its **left** in the Southern. This is the **Coriolis effect**.

          Well above the ground, the two balance, and the wind blows **along** the isobars. In the Northern Hemisphere, low pressure is on its left, so it circles a low counterclockwise. Near the ground, friction slows the wind and lets it angle toward low pressure.
        figures:
          - alt: In the Northern Hemisphere, a wind blows up the page. The pressure force points left toward a low, and the Coriolis effect points right toward a high.
            diagram: |
              line -4,-0.8 -4,2.4 gray
              line 4,-0.8 4,2.4 gray
              text -4,2.8 "Low"
              text 4,2.8 "High"
              arrow 0,0 0,2.2 "Wind" blue
              arrow 0,0 -3,0 "Pressure" orange mid below
              arrow 0,0 3,0 "Coriolis" green mid below
              height 130
      - title: Where air masses meet
        text: |
          A **front** is named for the air that is advancing. The warm air always ends up on top.

          At a **cold front**, dense air shoves steeply under warm air. A narrow band of showers or thunderstorms is followed by cooler, drier air and rising pressure.

          At a **warm front**, warm air slides up a very gentle slope that leans far **ahead** of the front on the ground. A slope of 1 in 100 is 1 km high at 100 km ahead. High, wispy clouds come first, then lower and thicker ones, and then steady rain before the warmth arrives.
    problems:
      - id: approach-of-a-warm-front
        title: A day before a warm front
        skill: 6
        prompt: |
          A warm front approaches a town and passes over it. Order what the townspeople see, earliest first.
        order:
          - text: Wisps of ice cloud, very high up
            why: The top of the sloping front leans hundreds of kilometers ahead of its foot.
          - text: A gray sheet that dims the Sun
            why: The warm air overhead is now lower, so its cloud is thicker.
          - text: Steady rain falling through cool air
            why: The cloud is deepest near the front, while the town is still in the cold wedge.
          - text: Milder air, with the rain easing
            why: The warm air reaches the ground only when the front itself passes.
        steps:
          - title: Picture the front from the side
            text: |
              Warm air rides up over a long, thin wedge of cold air, and makes cloud all along the slope.
          - title: Move the slope over the town
            text: |
              Its highest part arrives first. The cloud then lowers and thickens until it rains.
          - title: Find when the temperature changes
            text: |
              The town stays in the cold wedge through the rain, and turns milder only when the thin end has gone by.
        takeaway: Clouds that steadily lower and thicken often announce a warm front.
      - id: wind-along-isobars
        title: The wind above a pressure map
        skill: 5
        variants:
          - {n: 792, s: 808, half: Northern, low: north, turn: right, key: east}
          - {n: 792, s: 808, half: Southern, low: north, turn: left, key: west}
          - {n: 808, s: 792, half: Southern, low: south, turn: left, key: east}
        prompt: |
          The map shows isobars 2 km above a midlatitude ocean in the **@{half}** Hemisphere, where friction is negligible. Which way does the steady wind blow at P?
        figures:
          - alt: Three isobars run from west to east. From north to south they read @{n}, 800 and @{s} hPa. P is on the middle one.
            diagram: |
              line 0,3 6,3 blue
              line 0,1.5 6,1.5 blue
              line 0,0 6,0 blue
              text 6.1,3 "@{n} hPa" right
              text 6.1,1.5 "800 hPa" right
              text 6.1,0 "@{s} hPa" right
              point 3,1.5 "P" above
              arrow -1,1 -1,2.4 "N"
              height 130
        choice:
          pick: key
          options:
            - id: north
              text: Toward the north
              why: That crosses the isobars. The Coriolis effect turns the air until it runs along them.
            - id: south
              text: Toward the south
              why: That is straight across the isobars, where the Coriolis effect could not balance the pressure force.
            - id: east
              text: Toward the east
              why: That turns the air the wrong way. In the @{half} Hemisphere, it is deflected to its @{turn}.
            - id: west
              text: Toward the west
              why: That would be right in the other hemisphere. Here the air is deflected to its @{turn}.
        verify: 'c = cross([answer == "east" ? 1 : (answer == "west" ? -1 : 0), answer == "north" ? 1 : (answer == "south" ? -1 : 0), 0], [0, 0, half == "Northern" ? 1 : -1]); c[2] == sign(n - s)'
        steps:
          - title: Find the direction of the pressure force
            text: |
              It points across the isobars toward lower pressure, which is to the @{low}.
          - title: Deflect the moving air
            text: |
              Air that sets off to the @{low} is turned to its @{turn}, which is toward the @{key}.
          - title: Check that the forces then balance
            text: |
              For a wind toward the @{key}, the deflection points @{low == "north" ? "south" : "north"}, directly against the pressure force.
        takeaway: Without friction, the wind follows the isobars with low pressure on its left in the Northern Hemisphere, and on its right in the Southern.
      - id: surface-wind-near-a-low
        title: The surface wind beside a storm
        skill: 5
        kind: chain
        variants:
          - {side: south, t: 270, along: east, inward: north, key: northeast}
          - {side: west, t: 180, along: south, inward: east, key: southeast}
          - {side: east, t: 0, along: north, inward: west, key: northwest}
        prompt: |
          A town T lies due @{side} of a low in the Northern Hemisphere. Allowing for friction with the ground, **toward** which direction does its wind blow?
        figures:
          - alt: Circular isobars surround a low. T is due @{side} of the center.
            diagram: |
              circle 0,0 1.3 blue
              circle 0,0 2.6 blue
              text 0,0 "Low"
              point 2.6<@{t} "T"
              arrow 4.6,1 4.6,2.3 "N"
              height 160
        choice:
          pick: key
          options:
            - id: northeast
              text: Toward the northeast
              why: An inward, counterclockwise spiral heads that way on the south side of the low.
            - id: southeast
              text: Toward the southeast
              why: An inward, counterclockwise spiral heads that way on the west side of the low.
            - id: northwest
              text: Toward the northwest
              why: An inward, counterclockwise spiral heads that way on the east side of the low.
            - id: southwest
              text: Toward the southwest
              why: An inward, counterclockwise spiral heads that way on the north side of the low.
        steps:
          - title: Start with the wind that would blow without friction
            text: |
              In this hemisphere it circles a low counterclockwise, so on the @{side} side it heads @{along}.
          - title: Work out what friction changes
            text: |
              Slower air is deflected less, so the pressure force draws it partly toward the center. From T, that is @{inward}.
          - title: Combine the two motions
            text: |
              The air moves @{along} and somewhat @{inward}, so it heads toward the @{key}.
        takeaway: Friction makes surface winds spiral into a low, where the air must then rise.
      - id: front-in-a-station-log
        title: A front in a station's log
        skill: 6
        kind: chain
        variants:
          - {T: [24, 25, 16, 14], D: [18, 19, 8, 5], P: [1006, 1003, 1007, 1011], key: cold}
          - {T: [6, 7, 15, 16], D: [4, 6, 14, 14], P: [1010, 1005, 1003, 1003], key: warm}
        prompt: |
          A station logs its temperature and dew point in °C, and its pressure in hPa. What most likely happened between 12:00 and 14:00?

          | Time | Temp. | Dew | Pressure |
          |---|---|---|---|
          | 10:00 | @{T[1]} | @{D[1]} | @{P[1]} |
          | 12:00 | @{T[2]} | @{D[2]} | @{P[2]} |
          | 14:00 | @{T[3]} | @{D[3]} | @{P[3]} |
          | 16:00 | @{T[4]} | @{D[4]} | @{P[4]} |
        choice:
          pick: key
          options:
            - id: cold
              text: A cold front passed through
              why: A cold front brings cooler, drier air and rising pressure, and this air turned warmer and moister.
            - id: warm
              text: A warm front passed through
              why: A front is named for the air that arrives, and here the warm air was replaced.
            - id: sun
              text: Sunshine warmed the same air
              why: Heating alone leaves the dew point about the same, and here it changed by @{abs(D[3] - D[2])} °C.
            - id: shade
              text: Cloud shade cooled the same air
              why: Shade cannot change the air's moisture enough to move its dew point by @{abs(D[3] - D[2])} °C.
        steps:
          - title: Test whether the air itself was replaced
            text: |
              The dew point tracks the amount of vapor. Its jump from @{D[2]} °C to @{D[3]} °C points to a new air mass.
          - title: Describe the air that arrived
            text: |
              It is @{abs(T[3] - T[2])} °C @{key == "cold" ? "colder, and much drier" : "warmer, and much moister"}, so this was a @{key} front.
          - title: Check with the pressure
            text: |
              It fell as the front approached, and then @{key == "cold" ? "rose as dense air moved in" : "leveled off once the wedge of dense air had gone"}.
        takeaway: A sudden change of dew point is a good sign that a front has passed.
      - id: hours-until-the-front
        title: A forecast from a high cloud
        skill: 6
        kind: chain
        variants:
          - {h: 6, n: 150, v: 30, r: 2}
          - {h: 7, n: 200, v: 40, r: 1.5}
          - {h: 8, n: 100, v: 40, r: 2}
        prompt: |
          Thin cloud shows that the surface of an approaching warm front is @{h} km above you. That surface rises 1 km for every @{n} km along the ground, and the front moves at @{v} km/h. Rain will begin when the surface is @{r} km overhead. How long is it until the rain?
        number:
          answer: (h - r) * n / v
          decimals: 1
          unit: hours
          slips:
            - value: h * n / v
              why: That is when the front arrives at ground level. The rain falls well ahead of it.
            - value: r * n / v
              why: That is the time from the start of the rain until the front passes.
        verify: near(ode(f(t, z) = -v / n, 0, h, answer), r)
        steps:
          - title: Find how far the surface overhead must lower
            text: |
              As the front comes nearer, a lower part of its slope is above you. It must drop by $@{h} - @{r} = @{h - r}$ km.
          - title: Turn that drop into a distance along the ground
            text: |
              The front has to advance @{n} km for each kilometer of it.
              $$@{h - r} \times @{n} = @{(h - r) * n}\ \text{km}$$
          - title: Find the time for that advance
            text: |
              At the front's speed, it takes $@{(h - r) * n}/@{v} = @{(h - r) * n / v}$ hours.
        takeaway: A warm front slopes so gently that its high clouds give many hours of warning.
