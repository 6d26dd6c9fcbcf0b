skills:
  - Find the entropy change of a reservoir, solid, liquid or ideal gas
  - Read heat as an area on a temperature-entropy diagram
  - Find where an isentropic process ends
  - Use the isentropic efficiency of a turbine or compressor
  - Judge a process by the entropy that it generates
  - Measure lost work with exergy and second-law efficiency
lessons:
  - id: entropy-changes
    title: Entropy Changes
    cards:
      - title: Heat divided by temperature
        text: |
          **Entropy** $S$ is a property. Along a reversible path, it changes by each bit of heat received, divided by the absolute temperature:
          $$dS = \frac{\delta Q}{T}$$
          At one temperature, as in a reservoir or a boiling liquid, $\Delta S = Q/T$.

          Reversible heat is therefore the area under a path on $T$-$S$ axes, down to 0 K. The path shown takes in $400 \times 2 = 800$ kJ. Moving left gives heat out, and a cycle's enclosed area is its net heat, and so its net work.
        figures:
          - alt: Entropy rises from 1 to 3 kJ/K at 400 K. The rectangle under the path is shaded.
            plot: |
              x 0..4 "S (kJ/K)" step=1
              y 0..600 "T (K)" step=200
              axes height=120
              line 1,400 3,400 fill midarrow
      - title: Only the end states matter
        text: |
          These changes for one kilogram hold along **any** path, reversible or not, if the specific heats are constant. For a solid or liquid,
          $$\Delta s = c\ln\frac{T_2}{T_1}$$
          For an ideal gas,
          $$\Delta s = c_p\ln\frac{T_2}{T_1} - R\ln\frac{P_2}{P_1}$$
          Warming raises a gas's entropy, and a higher pressure lowers it. Temperatures must be in kelvins. Halving the pressure of air at a fixed temperature adds $0.287\ln(2) \approx 0.199$ kJ/(kg·K).
    problems:
      - id: legs-of-a-loop
        title: Reading four legs of a cycle
        skill: 2
        prompt: |
          A closed system goes reversibly around the cycle 1 → 2 → 3 → 4 → 1. Match each leg to its heat transfer.
        figures:
          - alt: With entropy in kJ/K and temperature in K, straight lines join state 1 at (1, 300), 2 at (1, 500), 3 at (3, 500) and 4 at (4, 300).
            plot: |
              x 0..5 "S (kJ/K)" step=1
              y 0..600 "T (K)" step=100
              line 1,300 1,500 3,500 4,300 1,300
              point 1,300 "1" below-left
              point 1,500 "2" above-left
              point 3,500 "3" above-right
              point 4,300 "4" below-right
        match:
          - left: From 1 to 2
            right: No heat
            why: The temperature rises, but a vertical line has no area under it.
          - left: From 2 to 3
            right: 1000 kJ in
            why: The entropy rises by 2 kJ/K at 500 K.
          - left: From 3 to 4
            right: 400 kJ in
            why: The system cools, yet its entropy rises by 1 kJ/K at a mean of 400 K.
          - left: From 4 to 1
            right: 900 kJ out
            why: The entropy falls by 3 kJ/K at 300 K.
        verify: near(1000 + 400 - 900, integrate(f(T) = 3 - (T - 300) / 200, 300, 500))
        steps:
          - title: Get each direction from the horizontal motion
            text: |
              Heat enters whenever the entropy rises, whatever the temperature does. So it enters from 2 to 4, leaves from 4 to 1, and is zero from 1 to 2.
          - title: Get each amount from an area
            text: |
              Under a straight leg, that is the mean temperature times the change in entropy.
              $$\begin{aligned} Q_{23} &= 500 \times 2 = 1000\ \text{kJ} \\ Q_{34} &= 400 \times 1 = 400\ \text{kJ} \\ Q_{41} &= 300(-3) = -900\ \text{kJ} \end{aligned}$$
          - title: Check against the enclosed area
            text: |
              The net heat is 500 kJ. The loop is a trapezoid 200 K tall with a mean width of 2.5 kJ/K, which gives the same.
        takeaway: On a reversible path, the direction of heat follows the entropy, not the temperature.
      - id: air-entropy-change
        title: Hotter and more compressed
        skill: 1
        variants:
          - {a: 27, b: 127, P: 600}
          - {a: 17, b: 227, P: 300}
          - {a: 37, b: 97, P: 800}
        let:
          A: 1.005 * log((b + 273) / (a + 273))
          B: 0.287 * log(P / 100)
        prompt: |
          Air goes from 100 kPa and @{a} °C to @{P} kPa and @{b} °C. It is an ideal gas with $c_p = 1.005$ and $R = 0.287$ kJ/(kg·K), and 0 °C is 273 K. What is its change in specific entropy?
        choice:
          show: '$@{fix(it, 3)}$ kJ/(kg·K)'
          right: {value: A - B}
          wrong:
            - value: A + B
              why: That adds the pressure term, but compression at a given temperature lowers the entropy.
            - value: 1.005 * log(b / a) - B
              why: That takes the ratio of the temperatures in degrees Celsius.
            - value: A
              why: That counts only the warming, as if the pressure were constant.
        verify: 'u = 0.287 * (a + 273) / 100; w = 0.287 * (b + 273) / P; near(answer, integrate("0.718 / x", a + 273, b + 273) - integrate("0.287 / x", w, u))'
        steps:
          - title: Warm the air at constant pressure
            text: |
              Entropy is a property, so any convenient path will do. In kJ/(kg·K),
              $$1.005\ln\left(\frac{@{b + 273}}{@{a + 273}}\right) \approx @{fix(A, 4)}$$
          - title: Compress it at constant temperature
            text: |
              Done reversibly, this gives off heat, and lowers the entropy by
              $$0.287\ln(@{P / 100}) \approx @{fix(B, 4)}$$
          - title: Combine the two stages
            text: |
              Here the @{A > B ? "warming" : "compression"} has the larger effect.
              $$@{fix(A, 4)} - @{fix(B, 4)} \approx @{fix(A - B, 3)}$$
        takeaway: Temperature and pressure pull a gas's entropy in opposite directions.
      - id: work-from-ts-path
        title: Work from a temperature-entropy path
        skill: 2
        kind: chain
        variants:
          - {A: 600, B: 400, S: 4, m: 4}
          - {A: 500, B: 300, S: 3, m: 5}
          - {A: 600, B: 300, S: 4, m: 3}
        let:
          Q: (A + B) / 2 * (S - 1)
          U: m * 0.718 * (B - A)
        prompt: |
          In a cylinder, @{m} kg of air follows this reversible path from 1 to 2, whose ends lie on the grid. It is an ideal gas with $c_v = 0.718$ kJ/(kg·K). How much work does it do?
        figures:
          - alt: A straight line falls from state 1, at 1 kJ/K and @{A} K, to state 2, at @{S} kJ/K and @{B} K.
            plot: |
              x 0..5 "S (kJ/K)" step=1
              y 0..700 "T (K)" step=100
              line 1,@{A} @{S},@{B} midarrow
              point 1,@{A} "1" left
              point @{S},@{B} "2" right
        number:
          answer: Q - U
          decimals: 0
          unit: kJ
          slips:
            - value: Q
              why: That is the heat. It equals the work only if the internal energy does not change.
            - value: Q + U
              why: That takes the fall in internal energy away from the work. The energy released adds to it.
            - value: (A - B) / 2 * (S - 1) - U
              why: That counts only the triangle under the path as heat. The area reaches down to 0 K.
        verify: near(m * 0.718 * A + integrate(f(s) = A + (B - A) * (s - 1) / (S - 1), 1, S) - answer, m * 0.718 * B)
        steps:
          - title: Decide what the area on these axes gives
            text: |
              It is heat, not work, and it enters because the entropy rises.
              $$Q = \frac{@{A} + @{B}}{2} \times @{S - 1} = @{Q}\ \text{kJ}$$
          - title: Get the internal energy from the temperatures
            text: |
              The air cools in spite of the heat, so $\Delta U$ is
              $$@{m} \times 0.718(@{B - A}) = @{U}\ \text{kJ}$$
          - title: Let the first law supply the work
            text: |
              Both the heat and the released energy go into it.
              $$W = @{Q} + @{-U} \approx @{fix(Q - U, 0)}\ \text{kJ}$$
        takeaway: A temperature-entropy diagram gives the heat, and an energy balance turns that into the work.
      - id: warm-then-boil
        title: From cold water to steam
        skill: 1
        kind: chain
        variants:
          - {m: 2, T: 293}
          - {m: 0.5, T: 283}
          - {m: 3, T: 303}
        let:
          A: 4.19 * log(373 / T)
          B: 2257 / 373
        prompt: |
          At atmospheric pressure, @{m} kg of water is warmed from @{T} K to 373 K and then completely boiled. The liquid has $c = 4.19$ kJ/(kg·K), and boiling takes 2257 kJ/kg. By how much does the water's entropy rise?
        number:
          answer: m * (A + B)
          decimals: 2
          unit: kJ/K
          slips:
            - value: m * A
              why: That gives boiling no entropy because the temperature is steady, but heat is still entering.
            - value: m * (4.19 * (373 - T) + 2257) / 373
              why: That divides all the heat by 373 K. Some of it entered while the water was colder.
        verify: 'w = 4.19 * (373 - T); near(answer / m, integrate(f(q) = 1 / min(373, T + q / 4.19), 0, w + 2257), 1e-4)'
        steps:
          - title: Treat the stage in which the temperature changes
            text: |
              Each bit of heat is divided by a different temperature, which gives a logarithm. In kJ/(kg·K),
              $$4.19\ln\left(\frac{373}{@{T}}\right) \approx @{fix(A, 3)}$$
          - title: Treat the boiling
            text: |
              All of its heat enters at one temperature.
              $$\frac{2257}{373} \approx @{fix(B, 3)}$$
          - title: Total them for the whole mass
            text: |
              The change of phase contributes by far the most.
              $$@{m}(@{fix(A, 3)} + @{fix(B, 3)}) \approx @{fix(m * (A + B), 2)}\ \text{kJ/K}$$
        takeaway: Use a logarithm while the temperature changes, and heat over temperature during a change of phase.
      - id: triangle-efficiency
        title: Efficiency of a triangular cycle
        skill: 2
        kind: chain
        variants:
          - {L: 300, H: 700, S: 4}
          - {L: 400, H: 600, S: 3}
          - {L: 300, H: 500, S: 4}
        let:
          d: S - 1
          Q: (H + L) / 2 * d
        prompt: |
          An engine's working fluid goes reversibly around the cycle 1 → 2 → 3 → 1, whose corners lie on the grid. What is its thermal efficiency?
        figures:
          - alt: With entropy in kJ/K and temperature in K, straight lines join state 1 at (1, @{L}), 2 at (@{S}, @{H}) and 3 at (@{S}, @{L}).
            plot: |
              x 0..5 "S (kJ/K)" step=1
              y 0..800 "T (K)" step=100
              axes height=190
              line 1,@{L} @{S},@{H} @{S},@{L} 1,@{L}
              point 1,@{L} "1" left
              point @{S},@{H} "2" right
              point @{S},@{L} "3" right
        choice:
          show: '@{fix(100 * it, 1)}%'
          right: {value: (H - L) / (H + L)}
          wrong:
            - value: 1 - L / H
              why: That is the Carnot value, which needs all the heat to enter at the top temperature.
            - value: (H - L) / (2 * H)
              why: That has the right work, but takes the heat input as a rectangle reaching up to @{H} K.
            - value: (H - L) / (2 * L)
              why: That divides the work by the heat rejected.
        verify: 'f(s) = L + (H - L) * (s - 1) / (S - 1); near(answer * integrate(f, 1, S), abs(det([[S - 1, H - L], [S - 1, 0]])) / 2)'
        steps:
          - title: Find the leg on which heat enters
            text: |
              Entropy rises only from 1 to 2. The area under that leg is
              $$\frac{@{L} + @{H}}{2} \times @{d} = @{Q}\ \text{kJ}$$
          - title: Find the net work
            text: |
              It equals the net heat, which is the enclosed triangle.
              $$\tfrac12 \times @{H - L} \times @{d} = @{Q - L * d}\ \text{kJ}$$
          - title: Compare the work with the input
            text: |
              This falls short of Carnot, because the heat enters at a mean of only @{(H + L) / 2} K.
              $$\eta = \frac{@{Q - L * d}}{@{Q}} = @{100 * (H - L) / (H + L)}\%$$
        takeaway: A reversible cycle's efficiency is set by the mean temperatures at which heat enters and leaves.
  - id: isentropic-processes
    title: Ideal and Real Machines
    cards:
      - title: Reversible and adiabatic
        text: |
          With no heat and no irreversibility, entropy stays constant, and the process is **isentropic**. For an ideal gas with a constant ratio $k = c_p/c_v$,
          $$\frac{T_2}{T_1} = \left(\frac{P_2}{P_1}\right)^{(k-1)/k}$$
          Air has $k = 1.4$, so doubling its pressure multiplies its absolute temperature by 1.219.

          For steam, use tables with $s_2 = s_1$. If that value lies between $s_f$ and $s_g$ at the final pressure, it gives the quality, and the quality gives the enthalpy.
      - title: Isentropic efficiency
        text: |
          Compare a real adiabatic machine with an isentropic one that has the same inlet state and exit **pressure**. A real turbine gives less work, and a real compressor needs more:
          $$\eta_T = \frac{h_1 - h_2}{h_1 - h_{2s}}$$
          $$\eta_C = \frac{h_{2s} - h_1}{h_2 - h_1}$$
          If the ideal work is 200 kJ/kg, an 80% turbine gives 160, and an 80% compressor takes 250. For an ideal gas with constant $c_p$, temperatures can replace the enthalpies.
        figures:
          - alt: On enthalpy and entropy axes, an ideal expansion drops straight from 1 to 2s. The real one ends at 2, higher and to the right on the same pressure line.
            plot: |
              x 0..10 "s" bare
              y 0..10 "h" bare
              axes nogrid height=140
              fn 1 + 0.3*x + 0.02*x^2 on=1..8.5 gray "P_2"
              line 3.5,9 3.5,2.3 blue
              line 3.5,9 6,3.52 orange dashed
              point 3.5,9 "1" left
              point 3.5,2.3 "2s" below
              point 6,3.52 "2" below
    problems:
      - id: isentropic-gas-exit
        title: The coolest adiabatic compression
        skill: 3
        variants:
          - {gas: Air, k: 1.4, t: 22, P: 700}
          - {gas: Argon, k: 1.667, t: 27, P: 400}
          - {gas: Nitrogen, k: 1.4, t: 12, P: 500}
        let:
          n: (k - 1) / k
          r: (P / 100)^n
        prompt: |
          @{gas}, an ideal gas with $k = @{k}$, is compressed reversibly and adiabatically from 100 kPa and @{t} °C to @{P} kPa. What is its final temperature in kelvins? Take 0 °C as 273 K.
        number:
          answer: (t + 273) * r
          decimals: 0
          unit: K
          slips:
            - value: t * r + 273
              why: That scales the Celsius temperature, and converts only afterward.
            - value: (t + 273) * (P / 100)^(k - 1)
              why: That uses the exponent for a volume ratio, but this is a pressure ratio.
        verify: near(answer, ode(f(p, T) = (1 - 1 / k) * T / p, 100, t + 273, P), 1e-4)
        steps:
          - title: Identify the property that stays fixed
            text: |
              No heat carries entropy, and none is generated. So the isentropic relation applies, with the exponent
              $$\frac{@{k} - 1}{@{k}} \approx @{fix(n, 4)}$$
          - title: Turn the pressure ratio into a temperature ratio
            text: |
              The pressure is multiplied by @{P / 100}.
              $$@{P / 100}^{@{fix(n, 4)}} \approx @{fix(r, 3)}$$
          - title: Scale the absolute temperature
            text: |
              Friction would add to this, so no adiabatic compression to this pressure ends cooler.
              $$@{t + 273} \times @{fix(r, 3)} \approx @{fix((t + 273) * r, 0)}\ \text{K}$$
        takeaway: In an isentropic process, a given gas's pressure ratio fixes its ratio of absolute temperatures.
      - id: turbine-efficiency-from-power
        title: Rating a turbine from its output
        skill: 4
        variants:
          - {a: 3400, b: 2742, m: 10, W: 5.4, P: 8, Q: 0.6}
          - {a: 3502, b: 2858, m: 20, W: 11.2, P: 10, Q: 1}
          - {a: 3403, b: 2598, m: 5, W: 3.1, P: 12, Q: 0.4}
        let:
          w: 1000 * W / m
        prompt: |
          An adiabatic turbine delivers @{W} MW from @{m} kg/s of steam, which enters at @{P} MPa with $h = @{a}$ kJ/kg and leaves at @{Q} MPa. At that exit pressure and the **inlet's** entropy, $h = @{b}$ kJ/kg. Ignoring kinetic energy, what is the isentropic efficiency?
        choice:
          show: '@{fix(100 * it, 1)}%'
          right: {value: w / (a - b)}
          wrong:
            - value: (a - b) / w
              why: That puts the ideal work on top, as for a compressor. A turbine cannot beat its ideal.
            - value: w / a
              why: That compares the work with the inlet enthalpy, most of which even an ideal turbine leaves in the steam.
            - value: b / (a - w)
              why: That compares the two exit enthalpies, in place of the two drops.
        verify: 'h = (1 - answer) * a + answer * b; near(m * a, m * h + 1000 * W)'
        steps:
          - title: Find the work actually taken from each kilogram
            text: |
              Put the power in kilowatts first.
              $$\frac{@{1000 * W}}{@{m}} = @{w}\ \text{kJ/kg}$$
          - title: Find what an ideal turbine would take
            text: |
              It would reach the same pressure with no rise in entropy.
              $$@{a} - @{b} = @{a - b}\ \text{kJ/kg}$$
          - title: Compare the real with the ideal
            text: |
              The missing @{a - b - w} kJ/kg stays in the exhaust steam.
              $$\eta_T = \frac{@{w}}{@{a - b}} \approx @{fix(100 * w / (a - b), 1)}\%$$
        takeaway: Isentropic efficiency compares changes in enthalpy, never the enthalpies themselves.
      - id: isentropic-steam-work
        title: The most work from expanding steam
        skill: 3
        kind: chain
        variants:
          - {P: 3, T: 400, h: 3232, s: 6.923}
          - {P: 2, T: 300, h: 3024, s: 6.768}
          - {P: 6, T: 500, h: 3423, s: 6.883}
        let:
          q: (s - 1.091) / 6.502
          H: 341 + 2304 * q
        prompt: |
          Steam enters an adiabatic turbine at @{P} MPa and @{T} °C, with $h = @{h}$ kJ/kg and $s = @{s}$ kJ/(kg·K). It leaves at 50 kPa. Ignoring kinetic energy, what is the most work that it can give? In the same units, at 50 kPa:

          | Saturated | $h$ | $s$ |
          |---|---|---|
          | Liquid | 341 | 1.091 |
          | Vapor | 2645 | 7.593 |
        number:
          answer: h - H
          decimals: 0
          unit: kJ/kg
          slips:
            - value: h - 2645
              why: That ends at saturated vapor, whose entropy is higher than the inlet's.
            - value: H
              why: That is the enthalpy left in the exhaust.
        verify: near(2645 - (h - answer), 354.4 * (7.593 - s), 0.002)
        steps:
          - title: Decide which exit state is best
            text: |
              Without heat, entropy cannot fall. The lowest exit enthalpy therefore has $s_2 = @{s}$, which at 50 kPa is inside the dome.
          - title: Get the quality from the entropy
            text: |
              Entropy is shared between the phases like any other property.
              $$x = \frac{@{s} - 1.091}{7.593 - 1.091} \approx @{fix(q, 4)}$$
          - title: Get the enthalpy from the quality
            text: |
              The two saturated values differ by 2304 kJ/kg.
              $$341 + @{fix(q, 4)} \times 2304 \approx @{fix(H, 0)}\ \text{kJ/kg}$$
          - title: Take the drop across the turbine
            text: |
              With no heat loss, all of it is work.
              $$@{h} - @{fix(H, 0)} = @{fix(h - H, 0)}\ \text{kJ/kg}$$
        takeaway: For an isentropic expansion into the dome, go from entropy to quality to enthalpy.
      - id: real-compressor-exit
        title: Air leaving a real compressor
        skill: 4
        kind: chain
        variants:
          - {T: 300, r: 8, n: 80}
          - {T: 290, r: 5, n: 75}
          - {T: 280, r: 12, n: 85}
        let:
          S: T * r^(2 / 7)
          D: (S - T) * 100 / n
        prompt: |
          An adiabatic compressor with an isentropic efficiency of @{n}% takes in air at @{T} K, and multiplies its pressure by @{r}. Treat the air as an ideal gas with $k = 1.4$, and ignore kinetic energy. What is the exit temperature?
        number:
          answer: T + D
          decimals: 0
          unit: K
          slips:
            - value: T + (S - T) * n / 100
              why: That multiplies the ideal rise by the efficiency, as for a turbine. A real compressor does more work.
            - value: S * 100 / n
              why: That divides the whole exit temperature by the efficiency, in place of the rise.
            - value: S
              why: That is the exit of an ideal compressor.
        verify: near((1 + n / 100 * (answer / T - 1))^3.5, r)
        steps:
          - title: Find where an ideal compressor would end
            text: |
              The exponent $(k - 1)/k$ is $2/7$.
              $$T_{2s} = @{T} \times @{r}^{2/7} \approx @{fix(S, 1)}\ \text{K}$$
          - title: Enlarge the rise to allow for the losses
            text: |
              Work is $c_p$ times the rise, and the ideal work is only @{n}% of the real.
              $$\frac{@{fix(S, 1)} - @{T}}{@{n / 100}} \approx @{fix(D, 1)}\ \text{K}$$
          - title: Add it to the inlet temperature
            text: |
              The extra work has nowhere to go but into the air.
              $$@{T} + @{fix(D, 1)} \approx @{fix(T + D, 0)}\ \text{K}$$
        takeaway: Apply an isentropic efficiency to the temperature change, dividing for a compressor.
      - id: turbine-inlet-pressure
        title: The pressure that a turbine needs
        skill: 4
        kind: chain
        variants:
          - {T: 1000, w: 340, n: 85}
          - {T: 900, w: 240, n: 80}
          - {T: 1200, w: 495, n: 90}
        let:
          S: T - w * 100 / n / 1.005
          P: 100 * (T / S)^3.5
        prompt: |
          An adiabatic air turbine with an isentropic efficiency of @{n}% must deliver @{w} kJ/kg. The air enters at @{T} K and leaves at 100 kPa. Take $c_p = 1.005$ kJ/(kg·K) and $k = 1.4$, and ignore kinetic energy. What inlet pressure is needed?
        number:
          answer: P
          decimals: 0
          unit: kPa
          slips:
            - value: 100 * (T / (T - w / 1.005))^3.5
              why: That puts the real exit temperature into the isentropic relation, which links only the ideal states.
            - value: 100 * (T / (T - w * n / 100 / 1.005))^3.5
              why: That makes the ideal work smaller than the real work.
        verify: near(n / 100 * integrate(f(p) = 1.005 * 2 / 7 * T / answer * (answer / p)^(1 / 1.4), 100, answer), w, 1e-5)
        steps:
          - title: Switch to the ideal turbine with the same pressures
            text: |
              Only its temperatures are tied to the pressure ratio. It would deliver
              $$\frac{@{w}}{@{n / 100}} = @{w * 100 / n}\ \text{kJ/kg}$$
          - title: Find that turbine's exit temperature
            text: |
              Each kelvin of cooling yields 1.005 kJ/kg.
              $$@{T} - \frac{@{w * 100 / n}}{1.005} \approx @{fix(S, 1)}\ \text{K}$$
          - title: Run the isentropic relation backward
            text: |
              The pressure ratio is the temperature ratio to the power $k/(k - 1)$.
              $$100\left(\frac{@{T}}{@{fix(S, 1)}}\right)^{3.5} \approx @{fix(P, 0)}\ \text{kPa}$$
        takeaway: To connect a real machine's work with its pressures, go by way of the isentropic exit state.
  - id: generation-and-exergy
    title: Entropy Generation and Exergy
    cards:
      - title: Entropy is made but never destroyed
        text: |
          The **entropy generated** by a process is the total change for the system and everything that it affects:
          $$S_\text{gen} = \Delta S_\text{sys} + \Delta S_\text{surr}$$
          It is zero for a reversible process and positive for a real one. A negative total is impossible, though one part's entropy may fall. For an adiabatic, steady device, it is the entropy flowing out minus that flowing in.

          When 600 kJ passes from a 600 K reservoir to one at 300 K, they change by −1 and +2 kJ/K, so 1 kJ/K is generated.
      - title: Exergy is the work on offer
        text: |
          **Exergy** is the most work obtainable, given surroundings at $T_0$. Heat from a reservoir at $T$ carries $Q(1 - T_0/T)$ of it, and work is pure exergy. Ignoring speed and height, a stream's exergy changes by $\Delta h - T_0\,\Delta s$ for each kilogram.

          Generating entropy destroys exergy:
          $$X_\text{dest} = T_0S_\text{gen}$$
          At 300 K, each kJ/K costs 300 kJ. A device's **second-law efficiency** is the exergy that it delivers over the exergy that it uses up.
    problems:
      - id: rank-by-exergy
        title: Four supplies of energy
        skill: 6
        prompt: |
          The surroundings are at 300 K. Order these supplies by their exergy, least first. Each supply of heat comes from a reservoir at the temperature given.
        order:
          - text: 1600 kJ of heat at 320 K
            why: It is the most energy, but so near the surroundings that only 100 kJ could become work.
          - text: 200 kJ of heat at 1200 K
            why: Three quarters of it, or 150 kJ, could become work.
          - text: 180 kJ of electrical work
            why: It is the least energy, but all of it is exergy.
          - text: 600 kJ of heat at 500 K
            why: Two fifths of it, or 240 kJ, could become work.
        verify: 'w(Q, T) = Q - 300 * Q / T; w(1600, 320) < w(200, 1200) and w(200, 1200) < 180 and 180 < w(600, 500)'
        steps:
          - title: Find what share of each heat could become work
            text: |
              A reversible engine rejecting to the surroundings converts $1 - 300/T$. That is 0.0625 at 320 K, 0.4 at 500 K and 0.75 at 1200 K.
          - title: Weight each amount by its share
            text: |
              Both the quantity and the temperature count.
              $$\begin{aligned} 0.0625 \times 1600 &= 100\ \text{kJ} \\ 0.75 \times 200 &= 150\ \text{kJ} \\ 0.4 \times 600 &= 240\ \text{kJ} \end{aligned}$$
          - title: Place the electricity among them
            text: |
              It needs no heat engine, so its whole 180 kJ counts, between the last two.
        takeaway: The worth of heat depends on its temperature as well as its amount.
      - id: throttle-lost-work
        title: What a pressure regulator wastes
        skill: 6
        kind: chain
        variants:
          - {m: 0.5, P: 800, Q: 200, T: 400}
          - {m: 1.2, P: 900, Q: 300, T: 360}
          - {m: 2, P: 1000, Q: 500, T: 450}
        let:
          S: m * 0.287 * log(P / Q)
        prompt: |
          An insulated valve steadily throttles @{m} kg/s of air at @{T} K from @{P} kPa to @{Q} kPa. Air is an ideal gas with $R = 0.287$ kJ/(kg·K), and the surroundings are at 300 K. At what rate is exergy destroyed?
        number:
          answer: 300 * S
          decimals: 1
          unit: kW
          slips:
            - value: '0'
              why: The valve loses no energy, but the pressure drop could have driven a turbine.
            - value: T * S
              why: That multiplies the entropy by the air's temperature, in place of the surroundings'.
        verify: near(answer, integrate(f(p) = m * 0.287 * 300 / p, Q, P))
        steps:
          - title: Fix the exit state
            text: |
              A throttle keeps the enthalpy, so an ideal gas leaves at the same @{T} K.
          - title: Find the entropy generated
            text: |
              No heat crosses the wall, so the stream's whole gain is generated. Only the pressure term is left.
              $$@{m} \times 0.287\ln(@{P / Q}) \approx @{fix(S, 4)}\ \text{kW/K}$$
          - title: Price it in lost work
            text: |
              The price is the temperature of the surroundings.
              $$300 \times @{fix(S, 4)} \approx @{fix(300 * S, 1)}\ \text{kW}$$
        takeaway: A device can conserve all of a stream's energy and still destroy its ability to do work.
      - id: casting-in-lake
        title: A hot casting in a lake
        skill: 5
        kind: chain
        variants:
          - {m: 40, T: 600, L: 290}
          - {m: 20, T: 750, L: 285}
          - {m: 60, T: 500, L: 295}
        let:
          C: m * 0.5
          A: C * log(L / T)
          B: C * (T - L) / L
        prompt: |
          An iron casting of @{m} kg at @{T} K is dropped into a large lake at @{L} K, and cools to the lake's temperature. Take the iron's specific heat as a constant 0.50 kJ/(kg·K). How much entropy is generated in all?
        number:
          answer: A + B
          decimals: 2
          unit: kJ/K
          slips:
            - value: A
              why: That is the casting's change alone. The lake's entropy rises by more.
            - value: B
              why: That is the lake's gain alone, part of which was only transferred from the casting.
            - value: B - C * (T - L) / T
              why: That lets all the heat leave the casting at @{T} K, but it cools as it goes.
        verify: near(answer, integrate(f(t) = m * 0.5 * (1 / L - 1 / t), L, T))
        steps:
          - title: Find the casting's change
            text: |
              Its heat capacity is @{C} kJ/K, and its temperature varies.
              $$@{C}\ln\left(\frac{@{L}}{@{T}}\right) \approx @{fix(A, 3)}\ \text{kJ/K}$$
          - title: Find the lake's change
            text: |
              It is a reservoir, and takes all of the casting's heat at one temperature.
              $$\frac{@{C}(@{T} - @{L})}{@{L}} \approx @{fix(B, 3)}\ \text{kJ/K}$$
          - title: Total the two
            text: |
              The sum is positive, so the process can go this way and never the other.
              $$@{fix(B, 3)} - @{fix(-A, 3)} \approx @{fix(A + B, 2)}\ \text{kJ/K}$$
        takeaway: A cooling body loses entropy, but its colder surroundings gain more.
      - id: turbine-second-law
        title: A turbine's use of exergy
        skill: 6
        kind: chain
        variants:
          - {a: 3232, s: 6.923, b: 2769, t: 7.281}
          - {a: 3423, s: 6.883, b: 2856, t: 7.061}
          - {a: 3331, s: 6.939, b: 2861, t: 7.172}
        let:
          w: a - b
          d: round(300 * (t - s), 4)
        prompt: |
          Steam passes steadily through an adiabatic turbine, with negligible kinetic energy, in surroundings at 300 K. The exhaust goes on to another use. What is the turbine's second-law efficiency, its work over the drop in the steam's exergy?

          | State | $h$ (kJ/kg) | $s$ (kJ/(kg·K)) |
          |---|---|---|
          | Inlet | @{a} | @{s} |
          | Exit | @{b} | @{t} |
        number:
          answer: 100 * w / (w + d)
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * (w - d) / w
              why: That treats the enthalpy drop as the most work possible. It is the work actually delivered.
            - value: 100 * d / (w + d)
              why: That is the share of the exergy that is destroyed.
        verify: 'X(h, z) = h - 113 - 300 * (z - 0.395); near(answer / 100 * (X(a, s) - X(b, t)), a - b)'
        steps:
          - title: Find the work delivered
            text: |
              With no heat loss, it is the whole enthalpy drop.
              $$@{a} - @{b} = @{w}\ \text{kJ/kg}$$
          - title: Find the exergy destroyed
            text: |
              In an adiabatic device, the rise in entropy is all generated.
              $$300(@{t} - @{s}) = @{d}\ \text{kJ/kg}$$
          - title: Compare the work with all the exergy used
            text: |
              What the steam gave up was either delivered or destroyed.
              $$\frac{@{w}}{@{w} + @{d}} \approx @{fix(100 * w / (w + d), 1)}\%$$
        takeaway: Between two given states, the reversible work is the actual work plus the exergy destroyed.
      - id: vortex-tube
        title: A tube that splits air into hot and cold
        skill: 5
        kind: chain
        variants:
          - {f: 0.5, C: 240, P: 300}
          - {f: 0.8, C: 240, P: 110}
          - {f: 0.6, C: 260, P: 400}
        let:
          H: round((300 - f * C) / (1 - f), 4)
          A: 1.005 * (f * log(C / 300) + (1 - f) * log(H / 300))
          B: 0.287 * log(P / 100)
          sc: 1.005 * log(C / 300) + B
          sh: 1.005 * log(H / 300) + B
        prompt: |
          An insulated tube with no moving parts takes in a steady flow of air at @{P} kPa and 300 K. It is claimed to release @{100 * f}% of it at @{C} K and the rest hotter, both at 100 kPa. Take $c_p = 1.005$ and $R = 0.287$ kJ/(kg·K), and ignore kinetic energy. How much entropy would each kilogram of inflow generate, and what is the verdict?
        choice:
          show: '$@{fix(1000 * it, 0)}$ J/K, so it is @{it > 0 ? "allowed" : "impossible"}'
          right: {value: A + B}
          wrong:
            - value: A
              why: That counts only the changes of temperature. The drop in pressure adds entropy to both streams.
            - value: B
              why: That counts only the drop in pressure. Splitting into hot and cold lowers the total entropy.
            - value: A - B
              why: That has the pressure term's sign reversed. Expanding raises a gas's entropy.
            - value: sc + sh
              why: That adds the two streams' changes without weighting them by their shares of the mass.
        verify: 'h = root(g(T) = f * (C - 300) + (1 - f) * (T - 300), 300, 900); z(T, p) = 0.718 * log(T) + 0.287 * log(T / p); near(answer, f * z(C, 100) + (1 - f) * z(h, 100) - z(300, P), 1e-4)'
        steps:
          - title: Get the hot stream's temperature from the first law
            text: |
              With no heat or work, the outlets must average 300 K by mass.
              $$\frac{300 - @{f} \times @{C}}{@{1 - f}} = @{H}\ \text{K}$$
          - title: Find each stream's change in entropy
            text: |
              Both gain $287\ln(@{P / 100}) \approx @{fix(1000 * B, 1)}$ J/(kg·K) from the drop in pressure. Add the temperature terms.
              $$1005\ln\left(\tfrac{@{C}}{300}\right) + @{fix(1000 * B, 1)} \approx @{fix(1000 * sc, 1)}$$
              $$1005\ln\left(\tfrac{@{H}}{300}\right) + @{fix(1000 * B, 1)} \approx @{fix(1000 * sh, 1)}$$
          - title: Weight them by mass and test the sign
            text: |
              No heat carries entropy away, so the total is what is generated.
              $$@{f}(@{fix(1000 * sc, 1)}) + @{1 - f}(@{fix(1000 * sh, 1)}) \approx @{fix(1000 * (A + B), 0)}$$
              @{A + B > 0 ? "It is positive, so the drop in pressure is enough to pay for the separation" : "It is negative, so this small drop in pressure cannot pay for so large a separation"}.
        takeaway: An adiabatic steady device is allowed only if at least as much entropy flows out as flows in.
