skills:
  - Put pressures and temperatures on absolute scales
  - Tell a substance's phase from its properties or a diagram
  - Work with the quality of a liquid-vapor mixture
  - Interpolate in a steam table
  - Relate states with the ideal gas law
  - Correct the gas law with a compressibility factor
lessons:
  - id: pressure-and-phase
    title: Pressure, Temperature and Phase
    cards:
      - title: Measure from true zero
        text: |
          Property tables and gas laws need **absolute** pressure. A gauge shows only the difference from whatever surrounds it, usually the atmosphere:
          $$P = P_\text{atm} + P_\text{gauge}$$
          A **vacuum** reading is an amount below that, so it is subtracted. Under a 100 kPa atmosphere, 40 kPa gauge is 140 kPa absolute, and a 40 kPa vacuum is 60 kPa.

          Ratios of temperatures need an absolute scale too. Add 273 (more exactly, 273.15) to turn °C into kelvins. A temperature **difference** is the same number on both scales.
      - title: Compare with saturation
        text: |
          At each pressure, a pure liquid boils at one **saturation temperature**, which rises with the pressure. Colder than that, it is **compressed liquid**. Hotter, it is **superheated vapor**. Water boils at 99.6 °C under 100 kPa, so at 80 °C it is compressed liquid.

          At saturation, liquid and vapor can coexist in any proportion. The **specific volume** $v$, the volume of each kilogram, then lies between $v_f$ for saturated liquid and $v_g$ for saturated vapor. These two edges of the dome meet at the **critical point**.
        figures:
          - alt: A dome on temperature and volume axes has liquid on its left, a mixture inside and vapor on its right. A line of constant pressure is flat inside it.
            plot: |
              x 0..10 "v" bare
              y 0..10 "T" bare
              axes nogrid
              curve 1.8,1 2.5,4.5 4,8 6.3,4.5 9.5,1 gray
              line 1.5,2 2.5,4.5 6.3,4.5 8.5,8 blue
              point 4,8 "Critical point" above
              text 1.3,6.5 "Liquid"
              text 4.6,2.6 "Mixture"
              text 8.7,4.6 "Vapor"
    problems:
      - id: condenser-vacuum
        title: The pressure inside a condenser
        skill: 1
        variants:
          - {g: 88, H: 750}
          - {g: 72, H: 690}
          - {g: 65, H: 720}
        let:
          A: H * 0.1333
        prompt: |
          The gauge on a steam condenser shows a **vacuum** of @{g} kPa. A barometer beside it reads @{H} mm of mercury, and each millimeter is 0.1333 kPa. What is the absolute pressure in the condenser?
        number:
          answer: A - g
          decimals: 1
          unit: kPa
          slips:
            - value: A + g
              why: That adds the reading, but a vacuum is an amount below the atmosphere.
            - value: 101.325 - g
              why: That uses the standard atmosphere. The gauge compares with the air actually around it.
        verify: near((answer + g) / 0.1333, H)
        steps:
          - title: Find the pressure that the gauge compares with
            text: |
              The barometer gives the absolute pressure of the surrounding air.
              $$@{H} \times 0.1333 \approx @{fix(A, 1)}\ \text{kPa}$$
          - title: Decide which side of it the condenser is on
            text: |
              A vacuum reading says how far the inside falls short of the outside.
              $$@{fix(A, 1)} - @{g} = @{fix(A - g, 1)}\ \text{kPa}$$
          - title: Check that the result is possible
            text: |
              An absolute pressure cannot be negative for steam, so the deepest vacuum here would read @{fix(A, 1)} kPa. The reading of @{g} kPa is within that.
        takeaway: Subtract a vacuum reading from the local atmospheric pressure to get the absolute pressure.
      - id: four-states-of-water
        title: Four samples of water
        skill: 2
        prompt: |
          Use these saturation data to match each sample of water to its state. Pressures are absolute, and $v_f$ is about 0.001 m³/kg.

          | $P$ (kPa) | $T_\text{sat}$ (°C) | $v_g$ (m³/kg) |
          |---|---|---|
          | 200 | 120.2 | 0.886 |
          | 500 | 151.8 | 0.375 |
        match:
          - left: 500 kPa, 140 °C
            right: Compressed liquid
            why: It is colder than the 151.8 °C at which it would boil.
          - left: 200 kPa, 140 °C
            right: Superheated vapor
            why: At this lower pressure, boiling is over at 120.2 °C.
          - left: 200 kPa, 0.375 m³/kg
            right: Liquid-vapor mixture
            why: Its volume lies between the liquid's 0.001 and the vapor's 0.886 m³/kg.
          - left: 500 kPa, 0.375 m³/kg
            right: Saturated vapor
            why: Its volume is exactly that of the saturated vapor at this pressure.
        steps:
          - title: Give each sample the row for its own pressure
            text: |
              Neither a temperature nor a volume fixes the phase alone, since the saturation values move with the pressure.
          - title: Compare the temperatures
            text: |
              A temperature of 140 °C is below the boiling point at 500 kPa, but above it at 200 kPa.
          - title: Compare the volumes
            text: |
              At 500 kPa, 0.375 m³/kg is the vapor edge of the dome. At 200 kPa the dome is wider, and the same volume falls inside it.
        takeaway: Find the phase by comparing a second property with its saturation values at the given pressure.
      - id: gauge-inside-chamber
        title: A gauge inside a chamber
        skill: 1
        kind: chain
        variants:
          - {a: 150, b: 220, w: 60}
          - {a: 200, b: 130, w: 45}
          - {a: 80, b: 310, w: 70}
        let:
          P: 100 + a + b
        prompt: |
          A sealed rigid bottle sits in a chamber, in a room at 100 kPa. Gauge A reads @{a} kPa and gauge B reads @{b} kPa. The chamber is then pumped down until A shows a **vacuum** of @{w} kPa. The bottle's temperature does not change. What does B read now?
        figures:
          - alt: Gauge A is in the room, connected to the chamber. Gauge B is inside the chamber, connected to the bottle.
            diagram: |
              rect 0,0 8,4.6
              rect 0.8,0.6 4,2.8 "Bottle" blue fill
              line 4,1.7 5.2,1.7
              circle 5.9,1.7 0.7
              text 5.9,1.7 "B"
              line 8,2.3 9,2.3
              circle 9.7,2.3 0.7
              text 9.7,2.3 "A"
              text 4,3.8 "Chamber"
        choice:
          show: '@{it} kPa'
          right: {value: a + b + w}
          wrong:
            - value: b
              why: The bottle's absolute pressure is unchanged, but B compares it with the chamber, whose pressure fell.
            - value: a + b - w
              why: That treats the vacuum as a pressure above the room's.
            - value: P
              why: That is the bottle's absolute pressure, which B would show only in a perfect vacuum.
        verify: near(answer - b, (100 + a) - (100 - w))
        steps:
          - title: Work inward from the room
            text: |
              Each gauge adds its reading to the pressure around it, so the bottle's absolute pressure is
              $$100 + @{a} + @{b} = @{P}\ \text{kPa}$$
          - title: See what the pumping changes
            text: |
              The bottle keeps its mass, volume and temperature, and so its pressure. The chamber falls to
              $$100 - @{w} = @{100 - w}\ \text{kPa}$$
          - title: Take the difference across gauge B
            text: |
              It has the bottle on one side and the chamber on the other.
              $$@{P} - @{100 - w} = @{a + b + w}\ \text{kPa}$$
        takeaway: A gauge reading changes when the pressure around the gauge does, even if nothing changes inside.
      - id: phase-from-gauge
        title: What is in the pipe
        skill: 2
        kind: chain
        variants:
          - {g: 200, K: 403}
          - {g: 300, K: 409}
          - {g: 100, K: 388}
        let:
          S: '[99.6, 120.2, 133.5, 143.6]'
          Ts: S[g / 100 + 1]
          Tw: S[g / 100]
          t: K - 273
        prompt: |
          Water in a pipe is at @{K} K and @{g} kPa **gauge**. The atmosphere is at 100 kPa, and 0 °C is 273 K. What is its phase, and how far is it from its saturation temperature?

          | Absolute $P$ (kPa) | $T_\text{sat}$ (°C) |
          |---|---|
          | 100 | 99.6 |
          | 200 | 120.2 |
          | 300 | 133.5 |
          | 400 | 143.6 |
        choice:
          show: '@{it < 0 ? "Liquid" : "Vapor"}, @{fix(abs(it), 1)} K from saturation'
          right: {value: t - Ts}
          wrong:
            - value: t - Tw
              why: That enters the table at the gauge pressure, which gives too low a boiling point.
            - value: Ts - t
              why: The gap is right, but the water is colder than its boiling point and cannot be vapor.
            - value: Tw - t
              why: The phase is right, but that gap is measured from the boiling point at the gauge pressure.
        verify: 'Tb = K - 273 - answer; near(0.133322 * 10^(8.14019 - 1810.94 / (244.485 + Tb)), g + 100, 0.02)'
        steps:
          - title: Put both readings on the table's scales
            text: |
              The absolute pressure is $@{g} + 100 = @{g + 100}$ kPa, and the temperature is $@{K} - 273 = @{t}$ °C.
          - title: Look up where it would boil
            text: |
              At @{g + 100} kPa, the saturation temperature is @{Ts} °C.
          - title: Compare the two temperatures
            text: |
              The water is colder than that, so it is compressed liquid, although it is above 100 °C.
              $$@{Ts} - @{t} = @{fix(Ts - t, 1)}\ \text{K}$$
        takeaway: Entering a steam table with a gauge pressure can give the wrong phase altogether.
      - id: heating-sealed-vessel
        title: Heating a sealed vessel
        skill: 2
        kind: chain
        variants:
          - {m: 2.5, V: 4, key: liquid}
          - {m: 0.2, V: 4, key: vapor}
        let:
          v: V / 1000 / m
        prompt: |
          A strong, rigid, sealed vessel of @{V} L holds only @{m} kg of water, as liquid and vapor together. It is heated slowly. The critical point C has $v = 0.0031$ m³/kg. How does the state first leave the dome, if at all?
        figures:
          - alt: The saturation dome on temperature and volume axes peaks at C. Its left edge is saturated liquid and its right edge is saturated vapor.
            plot: |
              x 0..10 "v" bare
              y 0..10 "T" bare
              axes nogrid height=140
              curve 2.3,1 3,4.5 4.5,8 6.6,4.5 9.5,1 blue
              point 4.5,8 "C" above
              text 1.6,6 "Sat. liquid"
              text 8,6 "Sat. vapor"
        choice:
          pick: key
          options:
            - id: liquid
              text: Liquid swells until it fills the vessel
              why: That needs a specific volume below the critical one, and this vessel holds too little water.
            - id: vapor
              text: The last drop of liquid evaporates
              why: That needs a specific volume above the critical one, and this vessel holds too much water.
            - id: critical
              text: The phases merge at the critical point
              why: The path reaches C only if the vessel is filled to exactly the critical specific volume.
            - id: never
              text: Both phases remain at any temperature
              why: The dome has a top, so a rising temperature must take the state out of it.
        verify: 'answer == (m > V / 3.1 ? "liquid" : "vapor")'
        steps:
          - title: Find a property that cannot change
            text: |
              The mass and the volume are both fixed, so their ratio is too.
              $$v = \frac{@{V / 1000}}{@{m}} = @{v}\ \text{m}^3/\text{kg}$$
          - title: Draw the path on the diagram
            text: |
              Heating moves the state straight up, on a line to the @{v < 0.0031 ? "left" : "right"} of C.
          - title: See which edge it meets
            text: |
              It meets the saturated @{key} line. @{v < 0.0031 ? "The warming liquid expands into the vapor's space until none is left" : "The vapor grows denser until it holds all of the water"}.
        takeaway: In a rigid vessel, a heated mixture ends as liquid or vapor according to which side of the critical volume it is on.
  - id: using-steam-tables
    title: Using Steam Tables
    cards:
      - title: Quality is a share of the mass
        text: |
          The **quality** $x$ of a saturated mixture is the fraction of its **mass** that is vapor. Its specific volume is a weighted mean of the two phases' values:
          $$v = v_f + x\,(v_g - v_f)$$
          The same rule gives the specific internal energy $u$ and enthalpy $h$. If $h_f = 500$ and $h_g = 2700$ kJ/kg, a quality of 0.5 gives 1600 kJ/kg.

          Vapor is so bulky that it can fill most of a tank while holding little of the mass. In a sealed rigid tank, $v$ stays fixed while $x$ changes.
      - title: Read between the rows
        text: |
          Between neighboring table entries, treat a property as a straight line. Find what fraction of the way your known value lies, and move the wanted property by the same fraction:
          $$y = y_1 + \frac{T - T_1}{T_2 - T_1}(y_2 - y_1)$$
          If $h$ is 2800 kJ/kg at 200 °C and 2900 at 250 °C, then at 210 °C it is 2820. This works backward too. When both temperature and pressure fall between entries, interpolate in one and then in the other. Never interpolate across the edge of the dome.
    problems:
      - id: interpolate-temperature
        title: A temperature from an enthalpy
        skill: 4
        variants:
          - {h: 3090}
          - {h: 3130}
          - {h: 3075}
        let:
          f: (h - 3051.6) / 106.6
        prompt: |
          Steam at 1 MPa has an enthalpy of @{h} kJ/kg. By linear interpolation in this table for 1 MPa, what is its temperature?

          | $T$ (°C) | $h$ (kJ/kg) |
          |---|---|
          | 250 | 2943.1 |
          | 300 | 3051.6 |
          | 350 | 3158.2 |
        number:
          answer: 300 + 50 * f
          decimals: 0
          unit: °C
          slips:
            - value: 350 - 50 * f
              why: That measures the fraction from the 300 °C row but applies it from the 350 °C row.
            - value: 300 * h / 3051.6
              why: That makes temperature proportional to enthalpy. Only their changes are proportional.
        verify: near(((350 - answer) * 3051.6 + (answer - 300) * 3158.2) / 50, h)
        steps:
          - title: Find the rows on either side
            text: |
              The enthalpy lies between the entries for 300 and 350 °C, which differ by 106.6 kJ/kg.
          - title: Find how far along it lies
            text: |
              Measure from the cooler row.
              $$\frac{@{h} - 3051.6}{106.6} \approx @{fix(f, 3)}$$
          - title: Move the temperature by the same fraction
            text: |
              The rows are 50 degrees apart, so in °C,
              $$300 + @{fix(f, 3)} \times 50 \approx @{fix(300 + 50 * f, 0)}$$
        takeaway: Interpolation moves every property the same fraction of the way between two rows.
      - id: enthalpy-from-volume
        title: Enthalpy of wet steam in a drum
        skill: 3
        kind: chain
        variants:
          - {V: 1.2, m: 5}
          - {V: 0.9, m: 8}
          - {V: 1.8, m: 6}
        let:
          v: V / m
          q: (v - 0.0011) / 0.3737
        prompt: |
          A drum of @{V} m³ holds @{m} kg of water at 500 kPa. What is its specific enthalpy? At this pressure,

          | Saturated | $v$ (m³/kg) | $h$ (kJ/kg) |
          |---|---|---|
          | Liquid | 0.0011 | 640 |
          | Vapor | 0.3748 | 2748 |
        choice:
          show: '@{fix(it, 0)} kJ/kg'
          right: {value: 640 + 2108 * q}
          wrong:
            - value: 2108 * q
              why: That is only the enthalpy added by evaporation. The liquid already had 640 kJ/kg.
            - value: 2748 - 2108 * q
              why: That takes the quality as the liquid's share of the mass.
            - value: 640 + 2748 * q
              why: That multiplies the quality by $h_g$, in place of the difference $h_g - h_f$.
        verify: 'w = inv([[1, 1], [0.0011, 0.3748]]) * [m, V]; near(answer * m, w * [640, 2748])'
        steps:
          - title: Get a second property to fix the state
            text: |
              The specific volume is $@{V}/@{m} = @{v}$ m³/kg. That is between the two saturated values, so this is a mixture.
          - title: Find the quality
            text: |
              It is the fraction of the way from liquid to vapor.
              $$x = \frac{@{v} - 0.0011}{0.3748 - 0.0011} \approx @{fix(q, 4)}$$
          - title: Move the enthalpy the same fraction
            text: |
              Complete evaporation would add $2748 - 640 = 2108$ kJ/kg.
              $$640 + @{fix(q, 4)} \times 2108 \approx @{fix(640 + 2108 * q, 0)}\ \text{kJ/kg}$$
        takeaway: Inside the dome, one known property gives the quality, and the quality gives all the others.
      - id: quality-from-level
        title: Quality from a liquid level
        skill: 3
        kind: chain
        variants:
          - {p: 10}
          - {p: 20}
          - {p: 30}
        let:
          L: p / 100 / 0.00125
          G: (1 - p / 100) / 0.0498
        prompt: |
          Saturated liquid fills @{p}% of the **volume** of a boiler drum at 4 MPa, and saturated vapor fills the rest. Here $v_f = 0.00125$ and $v_g = 0.0498$ m³/kg. What is the quality of the contents, as a fraction?
        figures:
          - alt: Liquid fills the bottom @{p} percent of a closed drum, with vapor above it.
            diagram: |
              rect 0,0 5,5 "Vapor"
              rect 0,0 5,@{p / 20} blue fill
              text 5.2,@{p / 40} "Liquid, @{p}%" right
              height 130
        number:
          answer: G / (G + L)
          decimals: 3
          slips:
            - value: 1 - p / 100
              why: That is the vapor's share of the volume. Quality is its share of the mass.
            - value: G / L
              why: That divides by the liquid's mass, in place of the total mass.
        verify: near((1 - answer) * 0.00125 / ((1 - answer) * 0.00125 + answer * 0.0498), p / 100)
        steps:
          - title: Choose a convenient size of drum
            text: |
              Quality is a ratio, so the size cancels. In 1 m³ there are @{p / 100} m³ of liquid and @{1 - p / 100} m³ of vapor.
          - title: Turn each volume into a mass
            text: |
              Each phase has its own specific volume.
              $$m_f = \frac{@{p / 100}}{0.00125} = @{L}\ \text{kg}$$
              $$m_g = \frac{@{1 - p / 100}}{0.0498} \approx @{fix(G, 2)}\ \text{kg}$$
          - title: Take the vapor's share of the total
            text: |
              Most of the space is vapor, but most of the mass is liquid.
              $$x = \frac{@{fix(G, 2)}}{@{fix(G + L, 2)}} \approx @{fix(G / (G + L), 3)}$$
        takeaway: Convert the phases' volumes to masses before finding a quality.
      - id: double-interpolation
        title: Between rows and between columns
        skill: 4
        variants:
          - {T: 420, P: 3.5}
          - {T: 440, P: 2.5}
          - {T: 410, P: 3.6}
        let:
          f: (T - 400) / 50
          g: (P - 2) / 2
          A: 3248 + 110 * f
          B: 3215 + 116 * f
        prompt: |
          The table gives the enthalpy of superheated steam in kJ/kg. By linear interpolation, what is it at @{P} MPa and @{T} °C?

          | $T$ (°C) | 2 MPa | 4 MPa |
          |---|---|---|
          | 400 | 3248 | 3215 |
          | 450 | 3358 | 3331 |
        number:
          answer: A + g * (B - A)
          decimals: 0
          tolerance: 2
          unit: kJ/kg
          slips:
            - value: A
              why: That is the value at 2 MPa. Steam's enthalpy also falls as its pressure rises.
            - value: (A + B) / 2
              why: That averages the two columns, which would suit 3 MPa.
        verify: near(answer, [450 - T, T - 400] * [[3248, 3215], [3358, 3331]] * [4 - P, P - 2] / 100)
        steps:
          - title: Locate the state in both directions
            text: |
              The temperature is @{f} of the way from 400 to 450 °C. The pressure is @{g} of the way from 2 to 4 MPa.
          - title: Build a row for the wanted temperature
            text: |
              Interpolate down each column, in kJ/kg.
              $$3248 + @{f} \times 110 = @{A}$$
              $$3215 + @{f} \times 116 = @{B}$$
          - title: Interpolate along the new row
            text: |
              The enthalpy drops by @{fix(A - B, 1)} kJ/kg across it.
              $$@{A} - @{g} \times @{fix(A - B, 1)} \approx @{fix(A + g * (B - A), 0)}\ \text{kJ/kg}$$
        takeaway: For a state between both rows and columns, interpolate twice in one direction and once in the other.
      - id: cooling-rigid-tank
        title: Condensate in a cooling tank
        skill: 3
        kind: chain
        variants:
          - {T: 320, V: 2}
          - {T: 340, V: 5}
          - {T: 310, V: 3}
        let:
          v: 0.258 + (T - 300) / 50 * 0.0245
          q: (v - 0.0011) / 0.8846
          m: V / v
        prompt: |
          A sealed rigid tank of @{V} m³ holds steam at 1 MPa and @{T} °C. It cools until its pressure is 200 kPa. What mass of **liquid** does it then hold?

          | State | $v$ (m³/kg) |
          |---|---|
          | 1 MPa, 300 °C | 0.2580 |
          | 1 MPa, 350 °C | 0.2825 |
          | 200 kPa, sat. liquid | 0.0011 |
          | 200 kPa, sat. vapor | 0.8857 |
        number:
          answer: m * (1 - q)
          decimals: 2
          unit: kg
          slips:
            - value: m * q
              why: That is the mass of vapor. The liquid's share is 1 minus the quality.
            - value: m
              why: That is all of the water, but some must remain as vapor to fill the tank.
        verify: 'M = V * 50 / ((350 - T) * 0.258 + (T - 300) * 0.2825); near(answer * 0.0011 + (M - answer) * 0.8857, V)'
        steps:
          - title: Find the starting specific volume
            text: |
              Interpolate between the two entries at 1 MPa, in m³/kg.
              $$0.2580 + @{(T - 300) / 50} \times 0.0245 = @{v}$$
          - title: Find the mass in the tank
            text: |
              It is sealed, so this holds at the end too.
              $$m = \frac{@{V}}{@{v}} \approx @{fix(m, 3)}\ \text{kg}$$
          - title: Carry the specific volume to the final pressure
            text: |
              The tank is rigid, so $v$ is unchanged. At 200 kPa it lies inside the dome.
              $$x = \frac{@{v} - 0.0011}{0.8857 - 0.0011} \approx @{fix(q, 4)}$$
          - title: Take the share that is not vapor
            text: |
              The liquid fraction is $1 - x$.
              $$@{fix(1 - q, 4)} \times @{fix(m, 3)} \approx @{fix(m * (1 - q), 2)}\ \text{kg}$$
        takeaway: The specific volume links any two states of a sealed rigid tank.
  - id: ideal-and-real-gases
    title: Ideal and Real Gases
    cards:
      - title: The ideal gas law
        text: |
          A gas at low density obeys
          $$PV = mRT$$
          Both $P$ and $T$ are absolute. The gas constant $R$ is 8.314 kJ/(kmol·K) divided by the molar mass, which makes 0.287 kJ/(kg·K) for air. Since 1 kPa·m³ is 1 kJ, use kPa and m³.

          At 100 kPa and 300 K, a cubic meter of air holds
          $$\frac{100 \times 1}{0.287 \times 300} \approx 1.16\ \text{kg}$$
          For a fixed mass, $PV/T$ is the same in every state.
      - title: How far from ideal
        text: |
          For a dense gas, the **compressibility factor** $Z$ corrects the law:
          $$PV = ZmRT$$
          With $Z = 0.9$, the gas takes up 90% of its ideal volume. Most gases share nearly one chart of $Z$ when absolute pressure and temperature are **reduced** by their critical values:
          $$P_R = \frac{P}{P_c}, \quad T_R = \frac{T}{T_c}$$
          The factor approaches 1 at low $P_R$, and dips far below it near the critical point. Each state has its own $Z$.
    problems:
      - id: warm-tire
        title: A tire after a long drive
        skill: 1
        kind: chain
        variants:
          - {g: 220, a: 15, b: 50}
          - {g: 240, a: 10, b: 55}
          - {g: 200, a: 20, b: 45}
        let:
          r: (b + 273) / (a + 273)
          P: (g + 100) * r
        prompt: |
          A tire's gauge reads @{g} kPa at @{a} °C. Driving warms its air, an ideal gas, to @{b} °C at constant volume. What does the gauge read then? The atmosphere is at 100 kPa, and 0 °C is 273 K.
        choice:
          show: '@{fix(it, 0)} kPa'
          right: {value: P - 100}
          wrong:
            - value: g * r
              why: That scales the gauge pressure. It is the absolute pressure that follows the temperature.
            - value: P
              why: That is the new absolute pressure, which is 100 kPa more than the gauge shows.
            - value: (g + 100) * b / a - 100
              why: That takes a ratio of Celsius temperatures, whose zero is arbitrary.
        verify: near((answer + 100) / (0.287 * (b + 273)), (g + 100) / (0.287 * (a + 273)))
        steps:
          - title: Move to the scales that the gas law needs
            text: |
              The air starts at @{g + 100} kPa absolute, and warms from @{a + 273} K to @{b + 273} K.
          - title: Scale the pressure
            text: |
              With mass and volume fixed, $P/T$ is constant.
              $$@{g + 100} \times \frac{@{b + 273}}{@{a + 273}} \approx @{fix(P, 0)}\ \text{kPa}$$
          - title: Return to what the gauge shows
            text: |
              It leaves out the atmosphere's share.
              $$@{fix(P, 0)} - 100 = @{fix(P - 100, 0)}\ \text{kPa}$$
        takeaway: Convert to absolute values before taking ratios, and convert back only at the end.
      - id: oxygen-used
        title: Gas drawn from a tank
        skill: 5
        variants:
          - {V: 0.5, P: 1200, T: 300, Q: 500, U: 270}
          - {V: 0.8, P: 900, T: 310, Q: 400, U: 280}
          - {V: 1.5, P: 1000, T: 295, Q: 700, U: 275}
        let:
          A: P * V / (0.26 * T)
          B: Q * V / (0.26 * U)
        prompt: |
          A rigid @{V} m³ tank holds oxygen at @{P} kPa and @{T} K. After some is drawn off, the rest is at @{Q} kPa and @{U} K. Pressures are absolute. Treating it as an ideal gas with $R = 0.260$ kJ/(kg·K), what mass was removed?
        number:
          answer: A - B
          decimals: 2
          unit: kg
          slips:
            - value: (P - Q) * V / (0.26 * T)
              why: That credits the whole pressure drop to lost mass, but part of it comes from cooling.
            - value: B
              why: That is the mass still in the tank.
        verify: near(Q / P, (1 - answer * 0.26 * T / (P * V)) * U / T)
        steps:
          - title: Weigh the first state with the gas law
            text: |
              The mass changes, so $PV/T$ is not constant. Use $m = PV/(RT)$ for each state.
              $$\frac{@{P} \times @{V}}{0.260 \times @{T}} \approx @{fix(A, 3)}\ \text{kg}$$
          - title: Weigh what remains
            text: |
              It still fills the whole tank, at its own temperature.
              $$\frac{@{Q} \times @{V}}{0.260 \times @{U}} \approx @{fix(B, 3)}\ \text{kg}$$
          - title: Account for the difference
            text: |
              Whatever is no longer inside was drawn off.
              $$@{fix(A, 3)} - @{fix(B, 3)} \approx @{fix(A - B, 2)}\ \text{kg}$$
        takeaway: When gas enters or leaves, apply the gas law to each state separately.
      - id: piston-meets-stops
        title: Heating past the stops
        skill: 5
        kind: chain
        variants:
          - {P: 150, a: 20, b: 30, T: 600}
          - {P: 200, a: 25, b: 30, T: 540}
          - {P: 120, a: 15, b: 24, T: 720}
        let:
          S: 300 * b / a
        prompt: |
          A frictionless piston floats on an ideal gas at @{P} kPa absolute and 300 K. The gas column is @{a} cm tall, and stops keep it from exceeding @{b} cm. The gas is heated slowly to @{T} K. What is its final absolute pressure?
        figures:
          - alt: A piston sits @{a} cm above the base of a vertical cylinder, some way below a pair of stops.
            diagram: |
              line 0,7 0,0 4,0 4,7
              rect 0,0 4,3.4 "Gas" blue fill
              rect 0,3.4 4,4 gray fill
              rect 0,5.7 0.5,6.1 fill
              rect 3.5,5.7 4,6.1 fill
              text 4.3,5.9 "Stops" right
              dim 0,0 0,3.4 "@{a} cm" left
              height 150
        number:
          answer: P * T / S
          decimals: 0
          unit: kPa
          slips:
            - value: P
              why: The pressure is constant only until the piston reaches the stops, at @{S} K.
            - value: P * T / 300
              why: That holds the volume fixed from the start, but the piston first rises.
        verify: near(answer * min(b, a * T / 300) / T, P * a / 300)
        steps:
          - title: Find when the piston stops moving
            text: |
              While it floats, its load fixes the pressure, so the height is proportional to the temperature.
              $$300 \times \frac{@{b}}{@{a}} = @{S}\ \text{K}$$
          - title: Decide what the rest of the heating does
            text: |
              The final @{T} K is beyond that, so the last stage is at constant volume.
          - title: Scale the pressure over that stage
            text: |
              It is now the pressure that follows the temperature.
              $$@{P} \times \frac{@{T}}{@{S}} = @{P * T / S}\ \text{kPa}$$
        takeaway: A free piston fixes the pressure, and a stopped one fixes the volume.
      - id: mass-from-chart
        title: Methane in a storage vessel
        skill: 6
        kind: chain
        variants:
          - {P: 9.2, T: 229, V: 0.5, Z: 0.56}
          - {P: 9.2, T: 286, V: 2, Z: 0.83}
          - {P: 4.6, T: 229, V: 3, Z: 0.79}
        let:
          M: 1000 * P * V / (0.518 * T)
        prompt: |
          A @{V} m³ vessel holds methane at @{P} MPa absolute and @{T} K. Methane has $R = 0.518$ kJ/(kg·K), $T_c = 191$ K and $P_c = 4.6$ MPa. Using the nearest entry in this table of $Z$, what mass does it hold?

          | $T_R$ | $P_R = 1$ | $P_R = 2$ |
          |---|---|---|
          | 1.2 | 0.79 | 0.56 |
          | 1.5 | 0.91 | 0.83 |
          | 2.0 | 0.98 | 0.96 |
        number:
          answer: M / Z
          significant: 3
          unit: kg
          slips:
            - value: M
              why: That is the ideal gas result, but here $Z$ is well below 1.
            - value: M * Z
              why: That multiplies the mass by $Z$. Each kilogram takes less room than an ideal gas would, so more fits.
        verify: 'z = [[0.79, 0.56], [0.91, 0.83]][T / 191 < 1.35 ? 1 : 2, round(P / 4.6)]; near(1000 * P * (V / answer) / (0.518 * T), z)'
        steps:
          - title: Measure the state against the critical point
            text: |
              The table is entered with reduced values.
              $$T_R = \frac{@{T}}{191} \approx @{fix(T / 191, 1)}$$
              $$P_R = \frac{@{P}}{4.6} = @{P / 4.6}$$
          - title: Read the correction
            text: |
              That entry is $Z = @{Z}$, so the gas takes only @{100 * Z}% of its ideal volume.
          - title: Solve the corrected law for the mass
            text: |
              With the pressure in kPa, $m = PV/(ZRT)$.
              $$\frac{@{1000 * P} \times @{V}}{@{Z} \times 0.518 \times @{T}} \approx @{sig(M / Z, 3)}\ \text{kg}$$
        takeaway: A compressibility factor below 1 means that a vessel holds more gas than the ideal law predicts.
      - id: fuel-remaining
        title: How much fuel is left
        skill: 6
        kind: chain
        variants:
          - {P: 15, Y: 0.82, Q: 5, Z: 0.92, T: 300}
          - {P: 20, Y: 0.83, Q: 4, Z: 0.94, T: 300}
          - {P: 12, Y: 0.78, Q: 3, Z: 0.94, T: 280}
        let:
          F: 100 * Q * Y / (P * Z)
        prompt: |
          A bus's rigid methane tank is full at @{P} MPa, where $Z = @{Y}$. Later it is at @{Q} MPa, where $Z = @{Z}$. Both pressures are absolute, and both states are at @{T} K. What percentage of the original mass remains?
        choice:
          show: '@{fix(it, 1)}%'
          right: {value: F}
          wrong:
            - value: 100 * Q / P
              why: That makes mass proportional to pressure, which needs the same $Z$ in both states.
            - value: 100 * Q * Z / (P * Y)
              why: That makes mass proportional to $PZ$. The factor belongs in the denominator.
            - value: 100 * Q / (P * Z)
              why: That corrects only the final state, though the full tank is the less ideal one.
        verify: 'v = Y * 0.518 * T / P; near(Q * v / (answer / 100), Z * 0.518 * T)'
        steps:
          - title: See what the mass depends on
            text: |
              In $m = PV/(ZRT)$, the volume, gas constant and temperature are shared. So the mass is proportional to $P/Z$.
          - title: Evaluate that for each state
            text: |
              These are the pressures at which an ideal gas would be equally dense.
              $$\frac{@{P}}{@{Y}} \approx @{fix(P / Y, 2)}\ \text{MPa}$$
              $$\frac{@{Q}}{@{Z}} \approx @{fix(Q / Z, 3)}\ \text{MPa}$$
          - title: Compare the two
            text: |
              Less is left than the pressure alone suggests.
              $$\frac{@{fix(Q / Z, 3)}}{@{fix(P / Y, 2)}} \approx @{fix(F, 1)}\%$$
        takeaway: The compressibility factor does not cancel between two states, since each has its own.
