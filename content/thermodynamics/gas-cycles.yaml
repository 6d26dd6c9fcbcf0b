skills:
  - Recognize the Otto, Diesel, Brayton and Stirling cycles
  - Find the states and efficiency of an Otto cycle
  - Find a Diesel cycle's efficiency from its compression and cutoff ratios
  - Relate mean effective pressure to work and displacement
  - Find a Brayton cycle's efficiency and back work ratio
  - Predict the effects of regeneration, intercooling and reheat
lessons:
  - id: ideal-cycles-and-otto
    title: Ideal Cycles and the Otto Engine
    cards:
      - title: Four ideal cycles
        text: |
          The **cold-air standard** models an engine's contents as air with constant specific heats, and its combustion and exhaust as heat transfers.

          Three cycles compress and expand isentropically. The **Otto** cycle adds and rejects heat at constant volume. The **Brayton** cycle does both at constant pressure. The **Diesel** cycle adds heat at constant pressure, and rejects it at constant volume.

          The **Stirling** cycle compresses and expands isothermally, joined by two constant-volume legs. The Carnot cycle joins its two isotherms with isentropes instead. On $T$-$s$ axes, isotherms are level, isentropes are vertical, and lines of constant volume or pressure curve upward.
      - title: The Otto cycle
        text: |
          The **compression ratio** $r$ is the cylinder's largest volume over its smallest. With $k = c_p/c_v$, the isentropic strokes give
          $$\frac{T_2}{T_1} = \frac{T_3}{T_4} = r^{k-1}$$
          and change the pressure by the factor $r^k$. Heat enters at constant volume, so $q_\text{in} = c_v(T_3 - T_2)$. The efficiency is
          $$\eta = 1 - \frac{1}{r^{k-1}}$$
          For air, with $k = 1.4$, a ratio of 6 gives 51%.
        figures:
          - alt: On pressure and volume axes, air is compressed from 1 to 2, heated at constant volume to 3, expanded to 4 and cooled at constant volume to 1.
            plot: |
              x 0..5 "v" bare
              y 0..18 "P" bare
              axes nogrid height=160
              fn 7/x^1.4 on=1..3.5 blue
              fn 16/x^1.4 on=1..3.5 blue
              line 1,7 1,16 blue
              line 3.5,1.21 3.5,2.77 blue
              point 3.5,1.21 "1" right
              point 1,7 "2" left
              point 1,16 "3" left
              point 3.5,2.77 "4" above-right
    problems:
      - id: cycles-on-pv
        title: Three loops on pressure-volume axes
        skill: 1
        prompt: |
          Each sketch shows an ideal power cycle, with pressure upward and volume to the right. Every curved leg is isentropic. Match each to its name.
        figures:
          - alt: Loop X has a level top and a level bottom, joined by two curves. Loop Y has two vertical sides, joined by two curves. Loop Z has a level top and a vertical right side, joined by two curves.
            plot: |
              x 0..12 "v" bare
              y 0..10 "P" bare
              axes nogrid
              fn 8*(0.7/x)^1.4 on=0.7..1.884 blue
              fn 8*(1.5/x)^1.4 on=1.5..4.038 blue
              line 0.7,8 1.5,8 blue
              line 1.884,2 4.038,2 blue
              fn 8*(2/(x - 3))^1.4 on=5..7.5 orange
              fn 3.6*(2/(x - 3))^1.4 on=5..7.5 orange
              line 5,3.6 5,8 orange
              line 7.5,1.157 7.5,2.571 orange
              fn 8*(1/(x - 7.4))^1.4 on=8.4..11.4 green
              fn 8*(2.1/(x - 7.4))^1.4 on=9.5..11.4 green
              line 8.4,8 9.5,8 green
              line 11.4,1.149 11.4,3.246 green
              text 1.2,9 "X"
              text 5.3,9 "Y"
              text 9,9 "Z"
        match:
          - left: Loop X
            right: Brayton
            why: Heat both enters and leaves at constant pressure.
          - left: Loop Y
            right: Otto
            why: Heat both enters and leaves at constant volume.
          - left: Loop Z
            right: Diesel
            why: Heat enters at constant pressure, but leaves at constant volume.
        steps:
          - title: Find the legs that tell the cycles apart
            text: |
              All three share an isentropic compression and expansion, so only the straight legs, where heat is exchanged, differ.
          - title: Read how the heat enters
            text: |
              Loop Y gains pressure at a fixed volume, like a charge fired at once by a spark. Loops X and Z expand at a fixed pressure as the fuel burns.
          - title: Read how the heat leaves
            text: |
              Loop Z stops expanding at its starting volume, as a piston must. Loop X expands all the way to its starting pressure, as a turbine can.
        takeaway: Otto, Diesel and Brayton cycles differ only in whether their heat transfers hold volume or pressure fixed.
      - id: cycle-on-ts
        title: A loop on temperature-entropy axes
        skill: 1
        prompt: |
          An ideal gas runs clockwise around this loop. Its volume is constant along both curved legs. Which cycle is it?
        figures:
          - alt: On temperature and entropy axes, a loop has a level top and a level bottom, joined by two curves that rise to the right.
            plot: |
              x 0..10 "s" bare
              y 0..10 "T" bare
              axes nogrid height=150
              fn 3*exp((x - 1)/3) on=1..4 blue
              fn 3*exp((x - 5.5)/3) on=5.5..8.5 blue
              line 4,8.155 8.5,8.155 blue midarrow
              line 5.5,3 1,3 blue midarrow
        choice:
          right: Stirling
          wrong:
            - text: Otto
              why: It has two constant-volume legs too, but joins them with isentropes, which would be vertical here.
            - text: Carnot
              why: It has two isotherms too, but joins them with isentropes to make a rectangle.
            - text: Brayton
              why: Its level legs appear on pressure-volume axes. Here a level leg means constant temperature.
        steps:
          - title: Check the axes before reading the shape
            text: |
              Temperature is plotted upward, so the level top and bottom are isothermal.
          - title: Look for isentropic legs
            text: |
              They would be vertical, and there are none. That rules out every cycle with adiabatic compression.
          - title: Name the combination
            text: |
              Two isotherms joined by two constant-volume legs make the Stirling cycle.
        takeaway: Identify a cycle from the property held fixed on each leg, since its shape depends on the axes.
      - id: otto-from-clearance
        title: Efficiency from a cylinder's dimensions
        skill: 2
        variants:
          - {D: 450, c: 50}
          - {D: 420, c: 60}
          - {D: 440, c: 40}
        let:
          r: (D + c) / c
        prompt: |
          A piston sweeps @{D} cm³, and leaves a clearance volume of @{c} cm³ at the top of its stroke. What is the efficiency of an ideal Otto cycle in this cylinder, with $k = 1.4$?
        number:
          answer: 100 * (1 - r^(-0.4))
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * (1 - (D / c)^(-0.4))
              why: That takes the swept volume as the largest volume, but the clearance is there at the bottom of the stroke too.
            - value: 100 * (1 - r^(-2 / 7))
              why: That uses the exponent for a pressure ratio. This is a ratio of volumes.
            - value: 100 * r^(-0.4)
              why: That is the share of the heat that is rejected.
        verify: near(answer / 100 * 2.5 * c, integrate(f(v) = (c / v)^1.4, c, c + D))
        steps:
          - title: Find the largest and smallest volumes
            text: |
              At the bottom of the stroke, the air fills both the swept space and the clearance.
              $$r = \frac{@{D} + @{c}}{@{c}} = @{r}$$
          - title: Find the temperature ratio of each stroke
            text: |
              Both strokes are isentropic, so the heat input is this many times the heat rejected.
              $$@{r}^{0.4} \approx @{fix(r^0.4, 3)}$$
          - title: Take the share that is not rejected
            text: |
              It does not depend on how much heat is added.
              $$\eta = 1 - \frac{1}{@{fix(r^0.4, 3)}} \approx @{fix(100 * (1 - r^(-0.4)), 1)}\%$$
        takeaway: The compression ratio is the swept volume plus the clearance, over the clearance.
      - id: otto-exhaust-temperature
        title: The end of the power stroke
        skill: 2
        kind: chain
        variants:
          - {r: 8, T: 300, q: 900}
          - {r: 10, T: 310, q: 750}
          - {r: 9, T: 290, q: 1100}
        let:
          a: r^0.4
          B: T * a
          C: B + q / 0.718
        prompt: |
          An ideal Otto cycle with a compression ratio of @{r} starts compressing air at @{T} K, and adds @{q} kJ/kg of heat. Take $c_v = 0.718$ and $c_p = 1.005$ kJ/(kg·K), and $k = 1.4$. What is the temperature at the **end of the expansion**?
        choice:
          show: '@{fix(it, 0)} K'
          right: {value: C / a}
          wrong:
            - value: C
              why: That is the peak temperature, before the air expands.
            - value: (B + q / 1.005) / a
              why: That heats with $c_p$, but the volume is fixed while the heat enters.
            - value: (T + q / 0.718) / a
              why: That adds the heat to air at @{T} K, and misses the warming by compression.
        verify: near(1 - 0.718 * (answer - T) / q, integrate("0.4 / x^1.4", 1, r))
        steps:
          - title: Compress the air
            text: |
              The isentropic factor is $@{r}^{0.4} \approx @{fix(a, 3)}$.
              $$T_2 = @{T} \times @{fix(a, 3)} \approx @{fix(B, 0)}\ \text{K}$$
          - title: Add the heat
            text: |
              The piston does not move, so all of it goes into internal energy.
              $$T_3 = @{fix(B, 1)} + \frac{@{q}}{0.718} \approx @{fix(C, 0)}\ \text{K}$$
          - title: Expand through the same volume ratio
            text: |
              The same factor now divides the temperature.
              $$T_4 = \frac{@{fix(C, 1)}}{@{fix(a, 3)}} \approx @{fix(C / a, 0)}\ \text{K}$$
        takeaway: Walk around a cycle one state at a time, using the rule that belongs to each leg.
      - id: otto-pressure-limit
        title: The most work under a pressure limit
        skill: 2
        kind: chain
        variants:
          - {r: 8, P: 5000}
          - {r: 10, P: 7000}
          - {r: 9, P: 4500}
        let:
          B: 300 * r^0.4
          C: 3 * P / r
          q: 0.718 * (C - B)
          n: 1 - r^(-0.4)
        prompt: |
          An ideal Otto cycle with a compression ratio of @{r} starts from air at 100 kPa and 300 K. Its pressure must never exceed @{P} kPa. With $c_v = 0.718$ kJ/(kg·K) and $k = 1.4$, what is the most net work that it can give?
        number:
          answer: n * q
          decimals: 0
          unit: kJ/kg
          slips:
            - value: q
              why: That is the most heat that can be added. Part of it must be rejected.
            - value: 0.718 * C * n
              why: That is the work of the expansion alone, before paying for the compression.
        verify: 'v = 0.2872 * 3; near(answer, integrate(f(s) = P * (v / r / s)^1.4 - 100 * (v / s)^1.4, v / r, v), 1e-4)'
        steps:
          - title: Find the temperature at the point of highest pressure
            text: |
              That is the end of heating, at $1/@{r}$ of the starting volume. Since $Pv/T$ is fixed,
              $$T_3 = 300 \times \frac{@{P}}{100 \times @{r}} = @{C}\ \text{K}$$
          - title: Find where the heating starts
            text: |
              Compression has already warmed the air.
              $$T_2 = 300 \times @{r}^{0.4} \approx @{fix(B, 1)}\ \text{K}$$
          - title: Find the heat that fits between them
            text: |
              It enters at constant volume. In kJ/kg,
              $$0.718(@{C} - @{fix(B, 1)}) \approx @{fix(q, 1)}$$
          - title: Keep the share that becomes work
            text: |
              The efficiency is $1 - T_1/T_2$, or @{fix(n, 4)}.
              $$@{fix(n, 4)} \times @{fix(q, 1)} \approx @{fix(n * q, 0)}\ \text{kJ/kg}$$
        takeaway: The gas law links any two states of a cycle, so a pressure limit is also a limit on temperature and heat.
  - id: diesel-and-mep
    title: Diesel Engines and Mean Pressure
    cards:
      - title: The Diesel cycle
        text: |
          After compression by the ratio $r$, a Diesel cycle adds heat at constant pressure, so $q_\text{in} = c_p(T_3 - T_2)$. The **cutoff ratio** says how far the air expands meanwhile:
          $$r_c = \frac{v_3}{v_2} = \frac{T_3}{T_2}$$
          The isentropic expansion covers the remaining ratio, $r/r_c$, and $q_\text{out} = c_v(T_4 - T_1)$. Together these give
          $$\eta = 1 - \frac{1}{r^{k-1}}\cdot\frac{r_c^k - 1}{k(r_c - 1)}$$
          The last fraction exceeds 1, and grows with $r_c$. For air with $r = 15$ and $r_c = 2$, the efficiency is 60%.
      - title: Mean effective pressure
        text: |
          The **mean effective pressure** is the steady pressure that would give a cycle's net work in one stroke:
          $$\text{MEP} = \frac{W_\text{net}}{V_\text{max} - V_\text{min}}$$
          The denominator is the swept volume, or **displacement**, so the MEP compares engines of different sizes. Getting 400 J from 0.5 L means 800 kPa, since a kPa times a liter is a joule.

          Power is the work of one cycle times the cycles in a second. A four-stroke engine needs **two** revolutions for each cycle.
    problems:
      - id: diesel-from-volumes
        title: Efficiency from three volumes
        skill: 3
        variants:
          - {A: 900, B: 50, C: 100}
          - {A: 800, B: 40, C: 100}
          - {A: 960, B: 60, C: 108}
        let:
          r: A / B
          c: C / B
          F: (c^1.4 - 1) / (1.4 * (c - 1))
        prompt: |
          In this ideal Diesel cycle, sketched out of scale, the volumes at states 1, 2 and 3 are @{A}, @{B} and @{C} cm³. With $k = 1.4$, what is the thermal efficiency?
        figures:
          - alt: Air is compressed from 1 to 2, heated at constant pressure to 3, expanded to 4 and cooled at constant volume to 1.
            plot: |
              x 0..5 "V" bare
              y 0..10 "P" bare
              axes nogrid height=150
              fn 8/x^1.4 on=1..4 blue
              fn 8*(2/x)^1.4 on=2..4 blue
              line 1,8 2,8 blue
              line 4,1.149 4,3.031 blue
              point 4,1.149 "1" right
              point 1,8 "2" above
              point 2,8 "3" above
              point 4,3.031 "4" right
        number:
          answer: 100 * (1 - F / r^0.4)
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * (1 - 1 / r^0.4)
              why: That is an Otto cycle, with all the heat added at the smallest volume.
            - value: 100 * (1 - 1.4 * F / r^0.4)
              why: That drops the $k$ below, which is there because heat enters with $c_p$ but leaves with $c_v$.
        verify: near(answer / 100 * 3.5 * (C - B), C - B + integrate(f(v) = (C / v)^1.4, C, A) - integrate(g(v) = (B / v)^1.4, B, A))
        steps:
          - title: Form the two volume ratios
            text: |
              Both are measured against the smallest volume.
              $$r = \frac{@{A}}{@{B}} = @{r}, \quad r_c = \frac{@{C}}{@{B}} = @{c}$$
          - title: Find the penalty for heating during the stroke
            text: |
              It multiplies the share that an Otto cycle would reject.
              $$\frac{@{c}^{1.4} - 1}{1.4(@{c} - 1)} \approx @{fix(F, 4)}$$
          - title: Subtract the rejected share
            text: |
              The Otto share is $1/r^{0.4}$.
              $$\eta = 1 - \frac{@{fix(F, 4)}}{@{r}^{0.4}} \approx @{fix(100 * (1 - F / r^0.4), 1)}\%$$
        takeaway: A Diesel cycle rejects the Otto share of its heat, times a penalty set by the cutoff ratio.
      - id: power-from-mep
        title: Power of a four-stroke engine
        skill: 4
        variants:
          - {n: 4, V: 0.5, P: 900, N: 3000}
          - {n: 6, V: 1.5, P: 1200, N: 1800}
          - {n: 3, V: 0.4, P: 1000, N: 4200}
        let:
          W: P * V / 1000
          K: W * n * N / 120
        prompt: |
          A four-stroke engine has @{n} cylinders, each with a displacement of @{V} L. It runs at @{N} rpm with a mean effective pressure of @{P} kPa. What power does that represent?
        choice:
          show: '@{fix(it, 1)} kW'
          right: {value: K}
          wrong:
            - value: 2 * K
              why: That fires each cylinder on every revolution, as in a two-stroke engine.
            - value: K / n
              why: That is the power of just one cylinder.
            - value: K / 2
              why: That takes four revolutions for a cycle. Each revolution holds two strokes.
        verify: 'torque = answer * 1000 / (2 * pi * N / 60); near(torque * 4 * pi / (n * V), P)'
        steps:
          - title: Find the work of one cycle in one cylinder
            text: |
              The mean effective pressure acts over the swept volume, in m³.
              $$@{P} \times @{V / 1000} = @{W}\ \text{kJ}$$
          - title: Count a cylinder's cycles in one second
            text: |
              Its four strokes take two revolutions.
              $$\frac{@{N}}{60 \times 2} = @{N / 120}$$
          - title: Add up the cylinders
            text: |
              Each delivers that work at that rate.
              $$@{n} \times @{W} \times @{N / 120} = @{K}\ \text{kW}$$
        takeaway: Power is mean effective pressure times total displacement times cycles per second.
      - id: rank-piston-cycles
        title: Ranking four piston cycles
        skill: 3
        kind: chain
        prompt: |
          Order these ideal cycles by thermal efficiency, lowest first. All have $k = 1.4$. Here $r$ is the compression ratio and $r_c$ is the cutoff ratio.
        order:
          - text: Otto, $r = 8$
            why: Its low compression allows only 56.5%.
          - text: Diesel, $r = 18$, $r_c = 3$
            why: High compression outweighs even its long cutoff, giving 58.9%.
          - text: Diesel, $r = 18$, $r_c = 1.5$
            why: An earlier cutoff leaves more of the stroke for expansion, giving 65.6%.
          - text: Otto, $r = 18$
            why: All its heat enters before the expansion begins, giving 68.5%.
        verify: 'd(r, c) = 1 - (c^1.4 - 1) / (1.4 * (c - 1) * r^0.4); d(8, 1.0001) < d(18, 3) and d(18, 3) < d(18, 1.5) and d(18, 1.5) < d(18, 1.0001)'
        steps:
          - title: Compare the cycles that share a compression ratio
            text: |
              Heat added later in the stroke has less expansion left in which to do work. So a longer cutoff is worse, and the Otto cycle is best.
          - title: Evaluate the worst of those three
            text: |
              That is the Diesel cycle with a cutoff ratio of 3.
              $$1 - \frac{3^{1.4} - 1}{18^{0.4} \times 1.4 \times 2} \approx 0.589$$
          - title: Place the remaining cycle
            text: |
              It falls below even that one.
              $$1 - \frac{1}{8^{0.4}} \approx 0.565$$
              Knock holds real spark engines to low ratios, which is why diesels usually win in practice.
        takeaway: The Otto cycle wins at equal compression, but a Diesel engine can be compressed much further.
      - id: mep-from-heat
        title: Mean pressure from the heat input
        skill: 4
        kind: chain
        variants:
          - {r: 16, q: 900, n: 61, P: 100, T: 300}
          - {r: 18, q: 1000, n: 63, P: 95, T: 310}
          - {r: 20, q: 800, n: 66, P: 150, T: 330}
        let:
          v: 0.287 * T / P
          w: q * n / 100
          d: v * (1 - 1 / r)
        prompt: |
          A Diesel cycle with a compression ratio of @{r} starts compressing air at @{P} kPa and @{T} K. It receives @{q} kJ/kg of heat, and is @{n}% efficient. With $R = 0.287$ kJ/(kg·K), what is its mean effective pressure?
        number:
          answer: w / d
          decimals: 0
          unit: kPa
          slips:
            - value: w / v
              why: That divides by the whole volume, but the piston does not sweep the clearance.
            - value: q / d
              why: That uses the heat input in place of the net work.
        verify: 'm = P * r / (0.287 * T); near(answer * (r - 1) / (m * q), n / 100)'
        steps:
          - title: Find the net work for one kilogram
            text: |
              The efficiency says what share of the heat it is.
              $$@{n / 100} \times @{q} = @{w}\ \text{kJ/kg}$$
          - title: Find the volume swept for that kilogram
            text: |
              The gas law gives its largest volume, and the piston sweeps all but $1/@{r}$ of it. In m³/kg,
              $$v_1 = \frac{0.287 \times @{T}}{@{P}} \approx @{fix(v, 4)}$$
              $$@{fix(v, 4)} \times \frac{@{r - 1}}{@{r}} \approx @{fix(d, 4)}$$
          - title: Spread the work over the stroke
            text: |
              The kilograms cancel, and a kJ/m³ is a kPa.
              $$\frac{@{w}}{@{fix(d, 4)}} \approx @{fix(w / d, 0)}\ \text{kPa}$$
        takeaway: Mean effective pressure divides the net work by the swept volume, which excludes the clearance.
      - id: diesel-from-heat
        title: Efficiency at a given fuel setting
        skill: 3
        kind: chain
        variants:
          - {r: 17, T: 300, q: 1100}
          - {r: 20, T: 310, q: 800}
          - {r: 15, T: 290, q: 1300}
        let:
          B: T * r^0.4
          C: B + q / 1.005
          c: C / B
          D: T * c^1.4
          Q: 0.718 * (D - T)
        prompt: |
          An ideal Diesel cycle with a compression ratio of @{r} starts from air at @{T} K, and adds @{q} kJ/kg of heat. Take $c_p = 1.005$ and $c_v = 0.718$ kJ/(kg·K), and $k = 1.4$. What is its thermal efficiency?
        number:
          answer: 100 * (1 - Q / q)
          decimals: 1
          tolerance: 0.2
          unit: '%'
          slips:
            - value: 100 * (1 - 0.718 * (C / r^0.4 - T) / q)
              why: That expands isentropically through the whole compression ratio, but part of the stroke was used during heating.
            - value: 100 * (1 - 1.005 * (D - T) / q)
              why: That rejects heat with $c_p$. It leaves at constant volume.
            - value: 100 * (1 - r^(-0.4))
              why: That is the Otto efficiency, with no allowance for the cutoff.
        verify: 'p = 0.2871 * T * r^0.4; z = 1 + q / (3.5 * p); near(answer / 100 * q, p * (z - 1 + integrate(f(v) = (z / v)^1.4, z, r) - integrate("x^(-1.4)", 1, r)), 0.001)'
        steps:
          - title: Follow the air to its peak temperature
            text: |
              Compression is isentropic, and the heat enters at constant pressure.
              $$T_2 = @{T} \times @{r}^{0.4} \approx @{fix(B, 1)}\ \text{K}$$
              $$T_3 = @{fix(B, 1)} + \frac{@{q}}{1.005} \approx @{fix(C, 0)}\ \text{K}$$
          - title: Find how much of the stroke is left
            text: |
              During heating, the volume grows by $T_3/T_2$, or @{fix(c, 3)}. The remaining expansion ratio is
              $$\frac{@{r}}{@{fix(c, 3)}} \approx @{fix(r / c, 2)}$$
          - title: Expand to the end of the stroke
            text: |
              This leg is isentropic again.
              $$T_4 = \frac{@{fix(C, 1)}}{@{fix(r / c, 2)}^{0.4}} \approx @{fix(D, 1)}\ \text{K}$$
          - title: Compare the heat rejected with the heat added
            text: |
              Cooling to @{T} K at constant volume releases $0.718 \times @{fix(D - T, 1)} \approx @{fix(Q, 1)}$ kJ/kg.
              $$\eta = 1 - \frac{@{fix(Q, 1)}}{@{q}} \approx @{fix(100 * (1 - Q / q), 1)}\%$$
        takeaway: In a Diesel cycle, the isentropic expansion ratio is the compression ratio divided by the cutoff ratio.
  - id: gas-turbines
    title: Gas Turbines
    cards:
      - title: The Brayton cycle
        text: |
          Air flows through a compressor (1 to 2), a combustor (2 to 3) and a turbine (3 to 4). Each energy transfer is $c_p\,\Delta T$. In the ideal cycle, with **pressure ratio** $r_p$,
          $$\frac{T_2}{T_1} = \frac{T_3}{T_4} = r_p^{(k-1)/k}$$
          $$\eta = 1 - \frac{T_1}{T_2}$$
          A ratio of 5 gives 37% with air. The **back work ratio** is the compressor's work over the turbine's. It is often near half, so losses in either machine cut deeply into the net work.
        figures:
          - alt: On temperature and entropy axes, the cycle rises vertically from 1 to 2, curves up to 3, drops vertically to 4 and curves back to 1. State 4 is hotter than state 2.
            plot: |
              x 0..10 "s" bare
              y 0..10 "T" bare
              axes nogrid height=150
              fn 2*exp((x - 2)/6) on=2..8 blue
              fn 3.4*exp((x - 2)/6) on=2..8 blue
              line 2,2 2,3.4 blue
              line 8,5.437 8,9.242 blue
              point 2,2 "1" left
              point 2,3.4 "2" above-left
              point 8,9.242 "3" right
              point 8,5.437 "4" right
      - title: Three refinements
        text: |
          A **regenerator** uses the exhaust to preheat the compressed air, which saves fuel and leaves the work alone. Its **effectiveness** is the air's actual warming over the largest possible, $T_4 - T_2$. It helps only while the exhaust is the hotter stream.

          The work for a given pressure ratio is proportional to the gas's absolute inlet temperature. So **intercooling** between compressor stages cuts the work put in, and **reheat** between turbine stages raises the work taken out. Both call for more fuel, and in the ideal cycle they lower the efficiency unless a regenerator is added.
    problems:
      - id: back-work-ratio
        title: The compressor's share of the work
        skill: 5
        variants:
          - {r: 10, A: 300, C: 1400}
          - {r: 14, A: 290, C: 1300}
          - {r: 6, A: 295, C: 1100}
        let:
          a: r^(2 / 7)
          B: A * a
          D: C / a
        prompt: |
          An ideal Brayton cycle has a pressure ratio of @{r}. Air, with constant specific heats and $k = 1.4$, enters the compressor at @{A} K and the turbine at @{C} K. What percentage of the turbine's work goes to drive the compressor?
        number:
          answer: 100 * B / C
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * (B - A) / (C - D - B + A)
              why: That compares the compressor with the net work, in place of the turbine's whole work.
            - value: 100 * (1 - 1 / a)
              why: That is the thermal efficiency.
        verify: near(answer / 100, integrate(f(p) = A * p^(-1 / 1.4), 1, r) / integrate(g(p) = C / r * (r / p)^(1 / 1.4), 1, r))
        steps:
          - title: Find the temperature ratio across each machine
            text: |
              Both are isentropic, between the same two pressures.
              $$@{r}^{2/7} \approx @{fix(a, 4)}$$
          - title: Find the two exit temperatures
            text: |
              The compressor multiplies by that ratio, and the turbine divides.
              $$T_2 = @{A} \times @{fix(a, 4)} \approx @{fix(B, 1)}\ \text{K}$$
              $$T_4 = \frac{@{C}}{@{fix(a, 4)}} \approx @{fix(D, 1)}\ \text{K}$$
          - title: Compare the two works
            text: |
              Each is $c_p$ times a temperature change, and $c_p$ cancels.
              $$\frac{@{fix(B, 1)} - @{A}}{@{C} - @{fix(D, 1)}} \approx @{fix(100 * B / C, 1)}\%$$
        takeaway: A gas turbine spends a large part of its work on its own compressor.
      - id: effects-of-refinements
        title: What each change does
        skill: 6
        prompt: |
          One change at a time is made to a simple ideal Brayton cycle, whose exhaust is hotter than its compressed air. The first compressor and turbine inlet temperatures stay fixed. Match each change to its effect on a kilogram of air.
        match:
          - left: Add a regenerator
            right: Less heat in, both works the same
            why: It preheats the air with exhaust, and changes no state in either machine.
          - left: Add intercooling
            right: More heat in, less compressor work
            why: Cooler air is easier to compress, but reaches the combustor colder.
          - left: Add reheat
            right: More heat in, more turbine work
            why: A second burner makes the later part of the expansion hotter.
          - left: Raise the pressure ratio
            right: Less heat in, both works larger
            why: Both machines span more pressure, and the air reaches the combustor hotter.
        steps:
          - title: Find which machine each change touches
            text: |
              Intercooling acts on the compression, and reheat on the expansion. The pressure ratio acts on both, and a regenerator on neither.
          - title: Decide how each work moves
            text: |
              Work follows the gas's temperature, so cooling shrinks the compressor's and reheating enlarges the turbine's. A wider pressure span enlarges both.
          - title: Follow the air into the burners
            text: |
              A regenerator or a higher ratio delivers it hotter, so it needs less heat. Intercooling delivers it colder, and reheat warms it twice.
        takeaway: Intercooling and reheat buy more work with more fuel, while regeneration saves fuel for the same work.
      - id: regenerator-efficiency
        title: Efficiency with a regenerator
        skill: 6
        kind: chain
        variants:
          - {B: 500, C: 1200, D: 720, f: 80}
          - {B: 540, C: 1350, D: 750, f: 70}
          - {B: 450, C: 1200, D: 800, f: 90}
        let:
          X: B + f / 100 * (D - B)
          w: C - D - B + 300
        prompt: |
          A gas turbine has the temperatures shown around its compressor C and turbine T. A regenerator with an effectiveness of @{f}% is now added, with no loss of pressure. With constant specific heats, what is the new thermal efficiency?
        figures:
          - alt: Air enters the compressor at 300 K and leaves at @{B} K. A burner heats it to @{C} K, and it leaves the turbine at @{D} K.
            diagram: |
              polygon 0,-1.2 2,-0.6 2,0.6 0,1.2 "C" blue fill
              polygon 7,-0.6 9,-1.2 9,1.2 7,0.6 "T" blue fill
              line 2,0 7,0 gray thick
              rect 3.2,2.2 5.8,3.4 "Burner" orange fill
              line 1.9,0.65 1.9,2.8 3.2,2.8 arrow
              line 5.8,2.8 7.1,2.8 7.1,0.65 arrow
              text 1.7,2.2 "@{B} K" left
              text 7.3,2.2 "@{C} K" right
              arrow 0.2,-2.5 0.2,-1.15 "300 K" tail
              arrow 8.8,-1.15 8.8,-2.5 "@{D} K"
        choice:
          show: '@{fix(100 * it, 1)}%'
          right: {value: w / (C - X)}
          wrong:
            - value: w / (C - B)
              why: That is the efficiency without the regenerator, with the burner doing all the heating.
            - value: w / (C - D)
              why: That preheats the air all the way to the exhaust temperature, which needs a perfect regenerator.
            - value: (C - D) / (C - X)
              why: That counts the turbine's whole work as output, without paying for the compressor.
        verify: 'out = D - f / 100 * (D - B) - 300; net = (C - D) - (B - 300); near(answer, net / (net + out))'
        steps:
          - title: Find the net work, which the regenerator leaves alone
            text: |
              Dividing every energy by $c_p$ leaves temperature changes.
              $$@{C - D} - @{B - 300} = @{w}\ \text{K}$$
          - title: Find how far the exhaust preheats the air
            text: |
              It closes @{f}% of the gap between the two streams.
              $$@{B} + @{f / 100}(@{D} - @{B}) = @{X}\ \text{K}$$
          - title: Charge the burner only for the rest
            text: |
              Heat recovered from the exhaust costs no fuel.
              $$\eta = \frac{@{w}}{@{C} - @{X}} \approx @{fix(100 * w / (C - X), 1)}\%$$
        takeaway: With a regenerator, the heat input starts from the preheated temperature.
      - id: intercooler-saving
        title: The saving from two stages
        skill: 6
        kind: chain
        variants:
          - {r: 9, T: 300}
          - {r: 16, T: 290}
          - {r: 25, T: 295}
        let:
          A: 1.005 * T * (r^(2 / 7) - 1)
          B: 1.005 * T * (r^(1 / 7) - 1)
        prompt: |
          Air at @{T} K is compressed isentropically through a pressure ratio of @{r}. The job is then split into two isentropic stages of equal pressure ratio, with cooling back to @{T} K between them. With $c_p = 1.005$ kJ/(kg·K) and $k = 1.4$, how much work is **saved**?
        number:
          answer: A - 2 * B
          decimals: 1
          unit: kJ/kg
          slips:
            - value: A - B
              why: That counts only one of the two stages.
            - value: 2 * B
              why: That is the work of the two stages, not the saving.
            - value: A - 2.01 * T * ((r / 2)^(2 / 7) - 1)
              why: That gives each stage half of the ratio. Pressure ratios multiply, so each has its square root.
        verify: 's = sqrt(r); near(answer, 1.005 * 2 / 7 * T * integrate(f(p) = p^(-1 / 1.4) - (s / p)^(1 / 1.4) / s, s, r), 1e-5)'
        steps:
          - title: Find the work of a single stage
            text: |
              It is $c_pT_1$, here @{1.005 * T} kJ/kg, times the fractional rise in temperature.
              $$@{1.005 * T}(@{r}^{2/7} - 1) \approx @{fix(A, 2)}$$
          - title: Split the pressure ratio
            text: |
              The two ratios multiply to @{r}, so each is @{sqrt(r)}. Both stages start at @{T} K, and each takes
              $$@{1.005 * T}(@{sqrt(r)}^{2/7} - 1) \approx @{fix(B, 2)}$$
          - title: Compare the two arrangements
            text: |
              The saving arises in the second stage, which now handles cooler, denser air.
              $$@{fix(A, 2)} - 2 \times @{fix(B, 2)} \approx @{fix(A - 2 * B, 1)}\ \text{kJ/kg}$$
        takeaway: Two equal stages each take the square root of the pressure ratio, and cooling between them cuts the work.
      - id: real-brayton
        title: A gas turbine with real machines
        skill: 5
        kind: chain
        variants:
          - {r: 10, C: 1300, c: 0.82, t: 0.86}
          - {r: 14, C: 1500, c: 0.85, t: 0.9}
          - {r: 8, C: 1100, c: 0.8, t: 0.85}
        let:
          a: r^(2 / 7)
          U: 300 * (a - 1)
          V: C * (1 - 1 / a)
          w: t * V - U / c
          q: C - 300 - U / c
        prompt: |
          A Brayton cycle has a pressure ratio of @{r}, with inlet temperatures of 300 K at the compressor and @{C} K at the turbine. Their isentropic efficiencies are @{c} and @{t}, in that order. For air with constant specific heats and $k = 1.4$, what is the thermal efficiency?
        number:
          answer: 100 * w / q
          decimals: 1
          tolerance: 0.2
          unit: '%'
          slips:
            - value: 100 * (1 - 1 / a) * c * t
              why: That scales the ideal efficiency by both machines' values. Each acts on its own work, before the two are subtracted.
            - value: 100 * w / (C - 300 - U)
              why: That heats the air from the ideal compressor's exit. The real one delivers it hotter.
        verify: 'B = root(f(T) = (1 + c * (T / 300 - 1))^3.5 - r, 300, 1000); D = C - t * (C - C * r^(-2 / 7)); near(answer / 100, 1 - (D - 300) / (C - B), 1e-5)'
        steps:
          - title: Find the ideal temperature changes
            text: |
              The isentropic ratio is $@{r}^{2/7} \approx @{fix(a, 4)}$. An ideal compressor would warm the air by @{fix(U, 1)} K, and an ideal turbine would cool it by @{fix(V, 1)} K.
          - title: Make each machine worse in its own way
            text: |
              The compressor takes more, and the turbine gives less.
              $$\frac{@{fix(U, 1)}}{@{c}} \approx @{fix(U / c, 1)}\ \text{K}$$
              $$@{t} \times @{fix(V, 1)} \approx @{fix(t * V, 1)}\ \text{K}$$
          - title: Find the heating still needed
            text: |
              It starts from the real compressor's exit.
              $$@{C} - @{fix(300 + U / c, 1)} = @{fix(q, 1)}\ \text{K}$$
          - title: Divide net work by heat
            text: |
              The specific heat cancels. With ideal machines, the result would be @{fix(100 * (1 - 1 / a), 1)}%.
              $$\frac{@{fix(t * V, 1)} - @{fix(U / c, 1)}}{@{fix(q, 1)}} \approx @{fix(100 * w / q, 1)}\%$$
        takeaway: Net work is the difference of two large works, so modest losses in each take a large share of it.
