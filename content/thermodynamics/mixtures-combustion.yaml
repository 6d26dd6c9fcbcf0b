skills:
  - Move between mass fractions, mole fractions and partial pressures
  - Find a gas mixture's molar mass and specific heat
  - Relate humidity ratio, relative humidity and dew point
  - Follow heating, cooling and drying on a psychrometric chart
  - Find an air-fuel ratio with excess air
  - Get the heat of combustion from enthalpies of formation
lessons:
  - id: gas-mixtures
    title: Gas Mixtures
    cards:
      - title: Count by moles or by mass
        text: |
          A gas's **mole fraction** $y$ is its share of the molecules, and its **mass fraction** is its share of the mass. To convert, take a convenient sample and use $m = NM$, where $N$ is in kmol and $M$ is the molar mass.

          In an ideal mixture, each gas exerts the **partial pressure** $yP$ that it would have alone in the same volume, at the same temperature.

          One kmol of hydrogen (2 kg) with one of nitrogen (28 kg) is half hydrogen by moles, but only a fifteenth by mass.
      - title: Match the weights to the unit
        text: |
          Average a property given for each kmol with **mole** fractions, and one given for each kilogram with **mass** fractions $w$:
          $$M = \sum y_iM_i, \quad c_p = \sum w_ic_{p,i}$$
          The molar mass is always the total mass over the total moles. For that hydrogen and nitrogen mixture, it is $30/2 = 15$ kg/kmol.

          The mixture then acts as one ideal gas, with $R = 8.314/M$ in kJ/(kg·K), and $c_v = c_p - R$. In an isentropic process, $T$ is proportional to $P^{R/c_p}$.
    problems:
      - id: rank-partial-pressures
        title: Four gases in one tank
        skill: 1
        prompt: |
          A tank holds a mixture of these four ideal gases. Order them by partial pressure, lowest first.

          | Gas | Mass (kg) | $M$ (kg/kmol) |
          |---|---|---|
          | Argon | 8 | 40 |
          | Helium | 2 | 4 |
          | Methane | 4 | 16 |
          | Oxygen | 12 | 32 |
        order:
          - text: Argon
            why: Its heavy atoms make only 0.2 kmol.
          - text: Methane
            why: It has half the mass of the argon, but 0.25 kmol.
          - text: Oxygen
            why: It has the most mass, but only 0.375 kmol.
          - text: Helium
            why: It has the least mass, but its light atoms make 0.5 kmol.
        verify: 8 * 0.2081 < 4 * 0.5182 and 4 * 0.5182 < 12 * 0.2598 and 12 * 0.2598 < 2 * 2.077
        steps:
          - title: Decide what a partial pressure depends on
            text: |
              All four gases share one volume and temperature, so each one's pressure is proportional to its number of moles.
          - title: Turn each mass into moles
            text: |
              For argon, methane, oxygen and helium, in kmol,
              $$\begin{aligned} 8/40 &= 0.2 \\ 4/16 &= 0.25 \\ 12/32 &= 0.375 \\ 2/4 &= 0.5 \end{aligned}$$
          - title: Compare with the masses
            text: |
              Helium is under 8% of the mass, yet it supplies 38% of the pressure.
        takeaway: Partial pressures follow the numbers of molecules, not their masses.
      - id: molar-mass-from-masses
        title: Molar mass from a mass analysis
        skill: 2
        variants:
          - {p: 20, a: helium, A: 4, b: oxygen, B: 32}
          - {p: 30, a: methane, A: 16, b: nitrogen, B: 28}
          - {p: 10, a: hydrogen, A: 2, b: argon, B: 40}
        let:
          N: p / A + (100 - p) / B
        prompt: |
          A mixture is @{p}% @{a} ($M = @{A}$ kg/kmol) by **mass**, and the rest is @{b} ($M = @{B}$ kg/kmol). What is its molar mass?
        choice:
          show: '@{fix(it, 1)} kg/kmol'
          right: {value: 100 / N}
          wrong:
            - value: (p * A + (100 - p) * B) / 100
              why: That weights the molar masses by mass fractions. They need mole fractions.
            - value: (A + B) / 2
              why: That assumes equal numbers of moles of the two gases.
            - value: A + B
              why: That adds the molar masses, as if the two gases had joined into one molecule.
        verify: near(8.314 / answer, p / 100 * 8.314 / A + (1 - p / 100) * 8.314 / B)
        steps:
          - title: Take a sample that suits the data
            text: |
              The shares are by mass, so take 100 kg: @{p} kg of @{a} and @{100 - p} kg of @{b}.
          - title: Count its moles
            text: |
              Each mass is divided by its own molar mass.
              $$\frac{@{p}}{@{A}} + \frac{@{100 - p}}{@{B}} = @{N}\ \text{kmol}$$
          - title: Share the mass among the moles
            text: |
              The light gas counts for more than its mass suggests.
              $$M = \frac{100}{@{N}} \approx @{fix(100 / N, 1)}\ \text{kg/kmol}$$
        takeaway: A mixture's molar mass is its total mass over its total moles.
      - id: heating-biogas
        title: Warming a stream of biogas
        skill: 2
        kind: chain
        variants:
          - {p: 60, m: 0.5, D: 40}
          - {p: 70, m: 0.8, D: 30}
          - {p: 55, m: 1.2, D: 50}
        let:
          A: 0.16 * p
          B: 0.44 * (100 - p)
          c: (2.25 * A + 0.85 * B) / (A + B)
        prompt: |
          Biogas is @{p}% methane by **moles**, and the rest is carbon dioxide. What rate of heating warms a steady @{m} kg/s of it by @{D} K? Both are ideal gases, with these values of $M$ in kg/kmol and $c_p$ in kJ/(kg·K).

          | Gas | $M$ | $c_p$ |
          |---|---|---|
          | Methane | 16 | 2.25 |
          | Carbon dioxide | 44 | 0.85 |
        number:
          answer: m * c * D
          decimals: 1
          unit: kW
          slips:
            - value: m * D * (2.25 * p + 0.85 * (100 - p)) / 100
              why: That weights the specific heats by moles, but they are given for a kilogram.
            - value: m * D * 1.55
              why: That averages the two specific heats equally.
        verify: 'n = m / (16 * p + 44 * (100 - p)); near(answer, n * p * 36 * D + n * (100 - p) * 37.4 * D)'
        steps:
          - title: Find the masses in one kmol of mixture
            text: |
              The specific heats are for a kilogram, so mass shares are needed.
              $$@{p / 100} \times 16 = @{A}\ \text{kg}$$
              $$@{1 - p / 100} \times 44 = @{B}\ \text{kg}$$
          - title: Weight the specific heats by those masses
            text: |
              Carbon dioxide has fewer molecules but more mass. In kJ/(kg·K),
              $$\frac{@{A} \times 2.25 + @{B} \times 0.85}{@{A + B}} \approx @{fix(c, 3)}$$
          - title: Raise the stream's enthalpy
            text: |
              In steady flow, the heat rate is $\dot mc_p\,\Delta T$.
              $$@{m} \times @{fix(c, 3)} \times @{D} \approx @{fix(m * c * D, 1)}\ \text{kW}$$
        takeaway: Convert mole fractions to mass fractions before averaging any property given for a kilogram.
      - id: blending-by-pressure
        title: Blending gases with a pressure gauge
        skill: 1
        kind: chain
        variants:
          - {P: 200, p: 20}
          - {P: 140, p: 30}
          - {P: 150, p: 25}
        let:
          r: 10 * p / (100 - p)
        prompt: |
          A rigid tank holds argon ($M = 40$ kg/kmol) at @{P} kPa absolute. Helium ($M = 4$ kg/kmol) is added until it makes up @{p}% of the **mass**. Both are ideal gases. What is the absolute pressure once the tank is back at its original temperature?
        number:
          answer: P * (1 + r)
          decimals: 0
          unit: kPa
          slips:
            - value: 100 * P / (100 - p)
              why: That gives helium @{p}% of the pressure, which would make it that share of the moles.
            - value: P * r
              why: That is the helium's partial pressure. The argon still exerts its own.
        verify: 'a = P / (8.314 / 40); b = (answer - P) / (8.314 / 4); near(b / (a + b), p / 100)'
        steps:
          - title: Find what the added gas leaves unchanged
            text: |
              The argon keeps its mass, volume and temperature, so its partial pressure is still @{P} kPa.
          - title: Compare the gases by moles
            text: |
              In 100 kg of the blend there are @{p / 4} kmol of helium and @{(100 - p) / 40} kmol of argon. The helium's pressure is in that proportion.
              $$@{P} \times \frac{@{p / 4}}{@{(100 - p) / 40}} \approx @{fix(P * r, 0)}\ \text{kPa}$$
          - title: Add the partial pressures
            text: |
              Each gas pushes as though the other were absent.
              $$@{P} + @{fix(P * r, 0)} = @{fix(P * (1 + r), 0)}\ \text{kPa}$$
        takeaway: At a fixed volume and temperature, adding one ideal gas leaves the partial pressures of the others alone.
      - id: compressing-a-blend
        title: Compressing a blend of two gases
        skill: 2
        kind: chain
        variants:
          - {p: 20, r: 6, T: 300}
          - {p: 10, r: 4, T: 290}
          - {p: 30, r: 5, T: 320}
        let:
          w: p / 100
          c: w * 5.19 + (1 - w) * 1.04
          R: w * 2.077 + (1 - w) * 0.297
          F: T * r^(R / c)
        prompt: |
          A blend that is @{p}% helium by mass, and otherwise nitrogen, is compressed isentropically from @{T} K through a pressure ratio of @{r}. What is its final temperature? Both are ideal gases, with these constants in kJ/(kg·K).

          | Gas | $c_p$ | $R$ |
          |---|---|---|
          | Helium | 5.19 | 2.077 |
          | Nitrogen | 1.04 | 0.297 |
        number:
          answer: F
          decimals: 0
          unit: K
          slips:
            - value: T * r^(w * 2.077 / 5.19 + (1 - w) * 0.297 / 1.04)
              why: That averages the two exponents by mass. Average $R$ and $c_p$ separately, and then divide.
            - value: T * r^(R / (c - R))
              why: That uses $R/c_v$, which is the exponent for a volume ratio.
        verify: near(p * (5.19 * log(answer / T) - 2.077 * log(r)), -(100 - p) * (1.04 * log(answer / T) - 0.297 * log(r)))
        steps:
          - title: Treat the blend as one gas
            text: |
              Both constants are for a kilogram, so they are weighted by mass. For $c_p$ and then $R$,
              $$@{w} \times 5.19 + @{1 - w} \times 1.04 = @{c}$$
              $$@{w} \times 2.077 + @{1 - w} \times 0.297 = @{R}$$
          - title: Find its isentropic exponent
            text: |
              The exponent $(k - 1)/k$ is the same as $R/c_p$.
              $$\frac{@{R}}{@{c}} \approx @{fix(R / c, 4)}$$
          - title: Apply the pressure ratio
            text: |
              The composition is fixed, so both partial pressures grow by that same ratio.
              $$@{T} \times @{r}^{@{fix(R / c, 4)}} \approx @{fix(F, 0)}\ \text{K}$$
        takeaway: Average a mixture's specific heats and gas constant first, and form any ratio of them afterward.
  - id: moist-air
    title: Moist Air
    cards:
      - title: Three measures of moisture
        text: |
          Water vapor in air has a partial pressure $P_v$. The **relative humidity** compares it with the saturation pressure $P_g$ at the air's temperature, so $\phi = P_v/P_g$.

          The **humidity ratio** is the mass of vapor for each kilogram of **dry** air. At a total pressure $P$,
          $$\omega = \frac{0.622\,P_v}{P - P_v}$$
          With 1 kPa of vapor in 100 kPa, that is 0.0063, or 6.3 g/kg.

          The **dew point** is the temperature at which $P_g$ equals the actual $P_v$. Water condenses on any surface colder than that.
      - title: The psychrometric chart
        text: |
          This chart plots humidity ratio against temperature, with curves of relative humidity. Plain heating or cooling moves the state **horizontally**. Cooling past the dew point slides it down the 100% curve as water drains out. Evaporating water into unheated air moves it up and to the left.

          The flow of dry air, $\dot m_a$, is constant, so enthalpies are given for a kilogram of it. A cooling coil drains the water $\dot m_a(\omega_1 - \omega_2)$. It removes the heat $\dot m_a(h_1 - h_2)$, less the little enthalpy that leaves in that water.
        figures:
          - alt: Curves of 100 and 50 percent relative humidity rise with temperature. A horizontal arrow to the right shows heating.
            plot: |
              x 0..40 "T (°C)" step=10
              y 0..25 "ω (g/kg)" step=5
              fn 622/(165.8*exp(-17.62*x/(243.12 + x)) - 1) "100%" at=22
              fn 622/(331.6*exp(-17.62*x/(243.12 + x)) - 1) "50%" at=33
              arrow 10,5 30,5 "Heating" white
    problems:
      - id: humidity-ratio
        title: Water carried by warm air
        skill: 3
        variants:
          - {T: 30, g: 4.247, f: 60, P: 101.3}
          - {T: 35, g: 5.629, f: 70, P: 100}
          - {T: 25, g: 3.170, f: 80, P: 84}
        let:
          v: g * f / 100
        prompt: |
          Air at @{T} °C and a total pressure of @{P} kPa has a relative humidity of @{f}%. Water's saturation pressure at that temperature is @{g} kPa, and its molar mass is 0.622 times that of dry air. What is the humidity ratio, in grams for each kilogram of dry air?
        number:
          answer: 622 * v / (P - v)
          decimals: 1
          unit: g/kg
          slips:
            - value: 622 * v / P
              why: That divides by the total pressure. The dry air exerts only what the vapor does not.
            - value: 622 * g / (P - g)
              why: That is the value for saturated air.
            - value: 1000 * v / (P - v)
              why: That is a ratio of moles. Water's molecules are lighter than air's.
        verify: 'n = answer / 622; near(n / (1 + n) * P / g, f / 100)'
        steps:
          - title: Find the vapor's own pressure
            text: |
              Relative humidity gives it as a share of the saturation pressure.
              $$@{f / 100} \times @{g} \approx @{fix(v, 3)}\ \text{kPa}$$
          - title: Find the dry air's pressure
            text: |
              The two partial pressures make up the total.
              $$@{P} - @{fix(v, 3)} \approx @{fix(P - v, 2)}\ \text{kPa}$$
          - title: Turn the ratio of pressures into one of masses
            text: |
              Pressures compare moles, so multiply by 0.622, or by 622 for grams.
              $$622 \times \frac{@{fix(v, 3)}}{@{fix(P - v, 2)}} \approx @{fix(622 * v / (P - v), 1)}$$
        takeaway: The humidity ratio compares the vapor with the dry air, not with the whole mixture.
      - id: chart-directions
        title: Four moves on the chart
        skill: 4
        prompt: |
          Air starts at the dot on this psychrometric chart. Match each arrow, which points to a final state, to the equipment that would take it there.
        figures:
          - alt: From 25 °C and 10 g/kg, arrow A points right, B up and to the left, C down and to the left, and D almost straight up.
            plot: |
              x 0..40 "T (°C)" step=10
              y 0..22 "ω (g/kg)" step=5
              axes height=200
              fn 622/(165.8*exp(-17.62*x/(243.12 + x)) - 1) gray "100%" at=12
              arrow 25,10 35,10 blue
              arrow 25,10 19.5,12.3 blue
              arrow 25,10 9,6.5 blue
              arrow 25,10 25.7,15.5 blue
              text 36.5,10 "A"
              text 21,13.4 "B"
              text 9,5 "C"
              text 27.2,16.2 "D"
              point 25,10
        match:
          - left: Arrow A
            right: An electric heater
            why: It raises the temperature without adding or removing water.
          - left: Arrow B
            right: An unheated wet pad
            why: The air gains water, and pays for its evaporation by cooling.
          - left: Arrow C
            right: A coil below the dew point
            why: It cools the air and condenses water out of it.
          - left: Arrow D
            right: A steam injector
            why: The water arrives already evaporated, so the air's temperature barely changes.
        steps:
          - title: Read what each arrow does to the water
            text: |
              Height is water content. Arrow A keeps it, so it is plain heating. Arrow C loses some, which needs a surface cold enough for condensation.
          - title: Ask where the latent heat comes from
            text: |
              Arrows B and D both add water. Liquid must draw its latent heat from the air, while steam brings its own.
          - title: Use the temperature to separate those two
            text: |
              The air cools along B, so that is the wet pad. It warms very slightly along D, which is the steam.
        takeaway: On a psychrometric chart, only adding or removing water moves the state up or down.
      - id: fogging-window
        title: When a window fogs
        skill: 3
        kind: chain
        variants:
          - {T: 20, g: 2.339, f: 60, t: 10, a: 1.228, b: 1.706}
          - {T: 25, g: 3.170, f: 65, t: 15, a: 1.706, b: 2.339}
          - {T: 25, g: 3.170, f: 30, t: 5, a: 0.873, b: 1.228}
        let:
          v: g * f / 100
          r: (v - a) / (b - a)
        prompt: |
          A room is at @{T} °C with a relative humidity of @{f}%. Interpolating linearly in this table for water, below what temperature will the inside of its window fog?

          | $T$ (°C) | $P_\text{sat}$ (kPa) |
          |---|---|
          | 5 | 0.873 |
          | 10 | 1.228 |
          | 15 | 1.706 |
          | 20 | 2.339 |
          | 25 | 3.170 |
        number:
          answer: t + 5 * r
          decimals: 1
          unit: °C
          slips:
            - value: T - t - 5 * r
              why: That is how far below the room's temperature the dew point lies.
            - value: t + 5 - 5 * r
              why: That applies the interpolation fraction from the warmer row, after measuring it from the cooler one.
        verify: 'p(s) = exp(17.62 * s / (243.12 + s)); near(p(answer) / p(T), f / 100, 0.015)'
        steps:
          - title: Find what stays the same as air cools beside the glass
            text: |
              Until water condenses, its partial pressure is that of the room.
              $$@{f / 100} \times @{g} \approx @{fix(v, 3)}\ \text{kPa}$$
          - title: Find where that pressure would be saturation
            text: |
              It lies between the entries for @{t} and @{t + 5} °C.
              $$\frac{@{fix(v, 3)} - @{a}}{@{b} - @{a}} \approx @{fix(r, 2)}$$
          - title: Read off the dew point
            text: |
              Glass any colder than this, in °C, collects water.
              $$@{t} + @{fix(r, 2)} \times 5 \approx @{fix(t + 5 * r, 1)}$$
        takeaway: The dew point is the saturation temperature at the vapor's own partial pressure.
      - id: cool-then-reheat
        title: Humidity after cooling and reheating
        skill: 4
        kind: chain
        variants:
          - {f: 70, c: 10, a: 1.228, T: 20, b: 2.339}
          - {f: 60, c: 10, a: 1.228, T: 25, b: 3.170}
          - {f: 65, c: 15, a: 1.706, T: 25, b: 3.170}
        let:
          v: 4.247 * f / 100
        prompt: |
          Air at 30 °C and @{f}% relative humidity is cooled to @{c} °C, and any condensate drains away. It is then warmed to @{T} °C, all at one total pressure. What is its final relative humidity?

          | $T$ (°C) | $P_\text{sat}$ (kPa) |
          |---|---|
          | @{c} | @{a} |
          | @{T} | @{b} |
          | 30 | 4.247 |
        figures:
          - alt: Air in a duct passes a cooler with a drain, and then a heater. It goes from 30 to @{c} to @{T} degrees Celsius.
            diagram: |
              line 0,0 11,0 gray
              line 0,2 11,2 gray
              rect 2.7,0 4,2 blue fill
              rect 7,0 8.3,2 red fill
              text 3.35,2.1 "Cooler" above
              text 7.65,2.1 "Heater" above
              arrow 0.3,0.6 2.2,0.6 "30 °C" mid above
              arrow 4.5,0.6 6.5,0.6 "@{c} °C" mid above
              arrow 8.8,0.6 10.7,0.6 "@{T} °C" mid above
              arrow 3.35,0 3.35,-1.1 "Drain" blue
        choice:
          show: '@{fix(it, 0)}%'
          right: {value: 100 * a / b}
          wrong:
            - value: '100'
              why: The air is saturated as it leaves the cooler, but warming raises the saturation pressure again.
            - value: f * a / b
              why: That keeps the relative humidity at @{f}% through the cooler. Cooling raises it to 100%.
            - value: 100 * a / 4.247
              why: That compares the remaining vapor with saturation at 30 °C, not at the final temperature.
        verify: 'w(p) = 0.622 * p / (101.3 - p); near(w(answer / 100 * b), min(w(f / 100 * 4.247), w(a)))'
        steps:
          - title: Check whether the cooler passes the dew point
            text: |
              The vapor arrives at $@{f / 100} \times 4.247 \approx @{fix(v, 2)}$ kPa. At @{c} °C only @{a} kPa can remain, so water condenses and the air leaves saturated.
          - title: Carry the vapor through the heater
            text: |
              Heating adds no water, so the vapor's pressure stays at @{a} kPa.
          - title: Compare with saturation at the final temperature
            text: |
              The same vapor is now well short of the limit.
              $$\phi = \frac{@{a}}{@{b}} \approx @{fix(100 * a / b, 0)}\%$$
        takeaway: Once a coil cools air past its dew point, the coil's exit temperature sets how much water remains.
      - id: coil-load-from-drain
        title: A coil's load from its drain
        skill: 4
        kind: chain
        variants:
          - {T: 30, A: 16, h: 71, t: 11, B: 8, k: 31, D: 18}
          - {T: 35, A: 20, h: 86, t: 14.5, B: 10, k: 40, D: 54}
          - {T: 28, A: 14, h: 64, t: 11, B: 8, k: 31, D: 27}
        let:
          m: D / 3.6 / (A - B)
        prompt: |
          A coil takes a steady flow of air from state 1 to state 2, whose humidity ratios lie on the grid. Their enthalpies are @{h} and @{k} kJ for each kilogram of dry air. The coil drains @{D} kg of water an hour. Neglecting that water's enthalpy, at what rate does it remove heat?
        figures:
          - alt: On a psychrometric chart, state 1 is at @{T} °C and @{A} g/kg. State 2 is near saturation, at @{t} °C and @{B} g/kg.
            plot: |
              x 0..40 "T (°C)" step=10
              y 0..22 "ω (g/kg)" step=2
              axes height=220
              fn 622/(165.8*exp(-17.62*x/(243.12 + x)) - 1) gray "100%" at=20
              line @{T},@{A} @{t},@{B} blue dashed midarrow
              point @{T},@{A} "1" right
              point @{t},@{B} "2" below-right
        number:
          answer: m * (h - k)
          decimals: 1
          unit: kW
          slips:
            - value: D / 3.6 / A * (h - k)
              why: That drains all of the entering water, but the air keeps @{B} g/kg.
            - value: D / 3600 * (h - k)
              why: That multiplies by the flow of water. The enthalpies are for a kilogram of dry air.
        verify: 'air = answer * 3600 / (h - k); near(air * A / 1000, air * B / 1000 + D)'
        steps:
          - title: Read how much water a kilogram of dry air loses
            text: |
              The humidity ratio falls from @{A} to @{B} g/kg, so each kilogram leaves @{(A - B) / 1000} kg behind.
          - title: Find the air flow that explains the drain
            text: |
              Divide the water drained each second by that amount.
              $$\frac{@{D}}{3600 \times @{(A - B) / 1000}} = @{m}\ \text{kg/s}$$
          - title: Balance the energy
            text: |
              The drop in enthalpy already covers both the cooling and the condensing.
              $$@{m}(@{h} - @{k}) = @{m * (h - k)}\ \text{kW}$$
        takeaway: The flow of dry air links a coil's water balance to its energy balance.
  - id: combustion
    title: Combustion
    cards:
      - title: How much air a fuel needs
        text: |
          Complete combustion turns all carbon into CO₂ and all hydrogen into H₂O. For ethylene,
          $$\ce{C2H4 + 3O2 -> 2CO2 + 2H2O}$$
          Air brings 3.76 kmol of nitrogen with each kmol of oxygen, making 4.76 in all. The least that will do is the **theoretical air**, here 14.28 kmol. With 20% **excess air**, 1.2 times that is supplied, and the spare oxygen leaves with the nitrogen.

          The **air-fuel ratio** compares masses. At 29 kg/kmol for air and 28 for ethylene, its theoretical value is 14.8.
      - title: Heat from enthalpies of formation
        text: |
          A compound's **enthalpy of formation** is its enthalpy at 25 °C and 1 atm, measured from its stable elements. So oxygen and nitrogen have zero. When everything enters and leaves a burner at 25 °C, the heat released is
          $$Q = \sum_\text{in} N\bar h_f - \sum_\text{out} N\bar h_f$$
          Carbon monoxide, at −110.5 MJ/kmol, burns to CO₂, at −393.5, and releases 283 MJ/kmol. Hotter products carry part of that away.

          The **higher** heating value counts the water formed as liquid, and the **lower** one counts it as vapor.
    problems:
      - id: air-fuel-ratio
        title: Air for a gas burner
        skill: 5
        variants:
          - {fuel: 'Propane, C₃H₈', c: 3, h: 8, X: 25}
          - {fuel: 'Methane, CH₄', c: 1, h: 4, X: 20}
          - {fuel: 'Butane, C₄H₁₀', c: 4, h: 10, X: 50}
        let:
          a: c + h / 4
          M: 12 * c + h
          N: a * 4.76 * (1 + X / 100)
          F: N * 29 / M
        prompt: |
          @{fuel}, burns completely with @{X}% excess air. Its molar mass is @{M} kg/kmol. Air has 3.76 kmol of nitrogen for each kmol of oxygen, and a molar mass of 29 kg/kmol. What is the air-fuel ratio by mass?
        choice:
          show: '@{fix(it, 1)}'
          right: {value: F}
          wrong:
            - value: F / (1 + X / 100)
              why: That is the theoretical ratio, with no excess air.
            - value: N
              why: That is the ratio by moles.
            - value: a * (1 + X / 100) * 32 / M
              why: That counts only the oxygen, and leaves out the nitrogen that comes with it.
        verify: 'O = 2 * answer * (12 * c + h) / 29 / 4.76; near((O - 2 * c - h / 2) / (2 * c + h / 2), X / 100)'
        steps:
          - title: Find the oxygen that one kmol of fuel needs
            text: |
              It forms @{c} kmol of CO₂ and @{h / 2} kmol of H₂O, and each water takes half an O₂.
              $$@{c} + \frac{@{h / 2}}{2} = @{a}\ \text{kmol}$$
          - title: Add the nitrogen and the excess
            text: |
              Each kmol of oxygen comes in 4.76 kmol of air.
              $$@{1 + X / 100} \times @{a} \times 4.76 \approx @{fix(N, 2)}\ \text{kmol}$$
          - title: Turn both amounts into masses
            text: |
              Air and fuel each have their own molar mass.
              $$\frac{@{fix(N, 2)} \times 29}{@{M}} \approx @{fix(F, 1)}$$
        takeaway: Balance the oxygen in moles, scale up for nitrogen and excess air, and convert to mass last.
      - id: lower-heating-value
        title: A fuel's lower heating value
        skill: 6
        variants:
          - {name: propane, fuel: C₃H₈, c: 3, h: 8, F: 103.9}
          - {name: ethane, fuel: C₂H₆, c: 2, h: 6, F: 84.7}
          - {name: butane, fuel: C₄H₁₀, c: 4, h: 10, F: 126.2}
        let:
          M: 12 * c + h
          P: 393.5 * c + 241.8 * h / 2
        prompt: |
          What is the **lower** heating value of @{name} gas, @{fuel}, whose molar mass is @{M} kg/kmol? The enthalpies of formation at 25 °C are:

          | Substance | MJ/kmol |
          |---|---|
          | @{fuel} | −@{F} |
          | CO₂ | −393.5 |
          | H₂O vapor | −241.8 |
          | H₂O liquid | −285.8 |
        number:
          answer: (P - F) / M
          decimals: 1
          unit: MJ/kg
          slips:
            - value: (P + 22 * h - F) / M
              why: That condenses the water, which gives the higher heating value.
            - value: P / M
              why: That gives the fuel an enthalpy of zero, which is true only of stable elements.
        verify: near(answer * (12 * c + h) + [-1, c, h / 2] * [-F, -393.5, -241.8] + 1000, 1000)
        steps:
          - title: List the products of one kmol of fuel
            text: |
              Its atoms make @{c} kmol of CO₂ and @{h / 2} kmol of water. For the lower value, the water stays as vapor. In MJ,
              $$@{c}(-393.5) + @{h / 2}(-241.8) = @{-P}$$
          - title: Find how far the enthalpy falls
            text: |
              Oxygen counts as zero, so the reactants have only the fuel's enthalpy.
              $$-@{F} - (@{-P}) = @{P - F}\ \text{MJ}$$
          - title: Share that among the kilograms of fuel
            text: |
              One kmol has a mass of @{M} kg.
              $$\frac{@{P - F}}{@{M}} \approx @{fix((P - F) / M, 1)}\ \text{MJ/kg}$$
        takeaway: A heating value is the reactants' enthalpy of formation minus the products', with the water in the stated phase.
      - id: alcohol-air-flow
        title: Air for an alcohol burner
        skill: 5
        kind: chain
        variants:
          - {fuel: 'ethanol, C₂H₅OH', c: 2, h: 6, m: 23, A: 260}
          - {fuel: 'methanol, CH₃OH', c: 1, h: 4, m: 16, A: 145}
          - {fuel: 'propanol, C₃H₇OH', c: 3, h: 8, m: 15, A: 205}
        let:
          M: 12 * c + h + 16
          a: c + h / 4 - 0.5
          T: m / M * a * 4.76 * 29
        prompt: |
          A burner takes @{m} kg/h of @{fuel} ($M = @{M}$ kg/kmol), and @{A} kg/h of air ($M = 29$ kg/kmol). There is 1 kmol of oxygen in every 4.76 kmol of air. What is the percentage of **excess** air?
        number:
          answer: 100 * (A / T - 1)
          decimals: 0
          unit: '%'
          slips:
            - value: 100 * (A / T * a / (a + 0.5) - 1)
              why: That takes all of the products' oxygen from the air, but the fuel brings one atom of its own.
            - value: 100 * A / T
              why: That is the percentage of theoretical air. The excess is the part beyond 100%.
            - value: 100 * (1 - T / A)
              why: That measures the spare air against the air supplied, in place of the air needed.
        verify: 'n = m / (12 * c + h + 16); near(2 * A / 29 / 4.76 / (1 + answer / 100) + n, n * (2 * c + h / 2))'
        steps:
          - title: Balance the oxygen atoms
            text: |
              A molecule burns to @{c} CO₂ and @{h / 2} H₂O, which hold @{2 * c + h / 2} oxygen atoms. The fuel supplies one, so the O₂ needed is
              $$\frac{@{2 * c + h / 2} - 1}{2} = @{a}$$
          - title: Find the theoretical flow of air
            text: |
              The fuel flow is $@{m}/@{M} = @{m / M}$ kmol/h. In kg/h, it needs
              $$@{m / M} \times @{a} \times 4.76 \times 29 \approx @{fix(T, 1)}$$
          - title: Measure the surplus against that need
            text: |
              Excess air is always a share of the theoretical amount.
              $$\frac{@{A} - @{fix(T, 1)}}{@{fix(T, 1)}} \approx @{fix(100 * (A / T - 1), 0)}\%$$
        takeaway: Oxygen already in a fuel reduces the air that it needs.
      - id: excess-from-flue-gas
        title: Excess air from a flue reading
        skill: 5
        kind: chain
        variants:
          - {p: 4}
          - {p: 6}
          - {p: 8}
        let:
          f: p / 100
          z: 8.52 * f / (1 - 4.76 * f)
        prompt: |
          Methane, CH₄, burns completely in air, which has 3.76 kmol of nitrogen for each kmol of oxygen. After all the water is removed, the flue gas is @{p}% oxygen by moles. What is the percentage of excess air?
        number:
          answer: 50 * z
          decimals: 1
          tolerance: 0.2
          unit: '%'
          slips:
            - value: 50 * 10.52 * f / (1 - 4.76 * f)
              why: That counts the water in the flue gas, but the reading is for dry gas.
            - value: 50 * 8.52 * f / (1 - f)
              why: That adds spare oxygen without the nitrogen that comes with it.
            - value: 100 * z
              why: That compares the spare oxygen with the fuel. The theoretical oxygen is 2 kmol for each kmol of fuel.
        verify: 'O = 2 * (1 + answer / 100); near((O - 2) / (1 + O - 2 + 3.76 * O), p / 100)'
        steps:
          - title: Find the dry products with no excess
            text: |
              One kmol of methane needs 2 kmol of oxygen. It leaves 1 kmol of CO₂ and 7.52 of nitrogen, or 8.52 kmol once the water is gone.
          - title: Add an unknown amount of spare air
            text: |
              If $z$ kmol of oxygen is left over, it came in $4.76z$ kmol of air, all of which joins the flue gas.
              $$\frac{z}{8.52 + 4.76z} = @{f}$$
          - title: Solve for the spare oxygen
            text: |
              Multiply out, and gather the terms in $z$.
              $$z = \frac{@{8.52 * f}}{1 - @{4.76 * f}} \approx @{fix(z, 4)}$$
          - title: Compare it with the oxygen needed
            text: |
              Air is in excess by the same share as its oxygen.
              $$\frac{@{fix(z, 4)}}{2} \approx @{fix(50 * z, 1)}\%$$
        takeaway: The oxygen left in dry flue gas reveals the excess air, once its nitrogen is counted too.
      - id: furnace-with-hot-flue
        title: Useful heat with a hot chimney
        skill: 6
        kind: chain
        variants:
          - {X: 50, T: 500, a: 8.3, b: 6.9, c: 6.1, d: 5.9}
          - {X: 25, T: 600, a: 12.9, b: 10.5, c: 9.2, d: 8.9}
          - {X: 100, T: 700, a: 17.8, b: 14.2, c: 12.5, d: 11.9}
        let:
          O: X / 50
          N: 7.52 * (1 + X / 100)
          L: a + 2 * b + O * c + N * d
        prompt: |
          Methane, CH₄, burns completely in a steady furnace with @{X}% excess air (3.76 kmol of N₂ for each of O₂). Both enter at 25 °C, and the products leave at @{T} K. How much heat is released for each kmol of fuel? The table gives enthalpies of formation, and the rise from 25 °C to @{T} K, in MJ/kmol.

          | Gas | Formation | Rise |
          |---|---|---|
          | CH₄ | −74.9 | — |
          | CO₂ | −393.5 | @{a} |
          | H₂O | −241.8 | @{b} |
          | O₂ | 0 | @{c} |
          | N₂ | 0 | @{d} |
        number:
          answer: 802.2 - L
          decimals: 0
          unit: MJ
          slips:
            - value: '802.2'
              why: That cools the products to 25 °C, but they leave hot and take energy with them.
            - value: 802.2 - a - 2 * b
              why: That warms only the CO₂ and water. The nitrogen and spare oxygen leave hot too.
            - value: 802.2 - a - 2 * b - 7.52 * d
              why: That leaves out the excess air, which also has to be warmed.
        verify: 's = 2 + 2 * X / 100; near(-74.9 - answer, [1, 2, s - 2, 3.76 * s] * [a - 393.5, b - 241.8, c, d])'
        steps:
          - title: List everything that goes up the chimney
            text: |
              The fuel needs 2 kmol of oxygen and gets @{2 + O}. So out go 1 kmol of CO₂, 2 of H₂O, @{O} of O₂ and @{N} of N₂.
          - title: Find the heat if they left at 25 °C
            text: |
              Only the enthalpies of formation would count. In MJ,
              $$393.5 + 2 \times 241.8 - 74.9 = 802.2$$
          - title: Find what the hot gases carry off
            text: |
              Multiply each amount by its own rise. Nitrogen takes no part in the reaction, but carries the most.
              $$@{a} + @{2 * b} + @{O * c} + @{fix(N * d, 1)} \approx @{fix(L, 1)}$$
          - title: Keep the remainder
            text: |
              This is what passes through the furnace walls as heat.
              $$802.2 - @{fix(L, 1)} \approx @{fix(802.2 - L, 0)}\ \text{MJ}$$
        takeaway: Excess air adds no energy, but carries more of it up the chimney.
