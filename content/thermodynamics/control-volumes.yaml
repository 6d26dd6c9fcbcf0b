skills:
  - Balance the mass flowing through a device
  - Trade enthalpy for speed in a nozzle or diffuser
  - Find the power of a turbine or compressor
  - Find the state after a throttle
  - Balance the energy of a heat exchanger or mixing chamber
  - Find the final state of a tank filled from a supply line
lessons:
  - id: flow-and-nozzles
    title: Mass Flow and Nozzles
    cards:
      - title: Mass in equals mass out
        text: |
          A **control volume** is a region that fluid flows through. At a speed $V$ through an area $A$, fluid of density $\rho$ and specific volume $v$ carries the mass flow
          $$\dot m = \rho AV = \frac{AV}{v}$$
          In **steady flow** nothing accumulates, so the mass flows in and out are equal. Volume flows need not be, since a gas's density, $P/(RT)$, can change.

          Steam with $v = 0.2$ m³/kg, moving at 30 m/s through 0.01 m², carries 1.5 kg/s.
      - title: Enthalpy becomes speed
        text: |
          A stream carries its internal energy and also the work $Pv$ that pushes it along. Together these are its enthalpy. A **nozzle** turns enthalpy into speed, and a **diffuser** does the reverse. Neither does work, so with a heat input $q$ for each kilogram,
          $$h_1 + \frac{V_1^2}{2} + q = h_2 + \frac{V_2^2}{2}$$
          Mind the units: 1 kJ/kg is 1000 m²/s². From rest, a drop of 20 kJ/kg gives 200 m/s. For an ideal gas, $\Delta h = c_p\,\Delta T$.
        figures:
          - alt: A nozzle narrows from a wide inlet with a short velocity arrow to a small exit with a long one.
            diagram: |
              polygon 0,-1.5 4,-0.5 4,0.5 0,1.5 "Nozzle" blue fill
              arrow -1.3,0 -0.2,0 "V_1" mid above
              arrow 4.2,0 7.2,0 "V_2" mid above
              height 100
    problems:
      - id: branching-pipe
        title: Speed in a branch
        skill: 1
        variants:
          - {D: 10, V: 2, a: 6, U: 3, b: 5}
          - {D: 8, V: 3, a: 4, U: 4, b: 6}
          - {D: 12, V: 1.5, a: 8, U: 2, b: 6}
        let:
          N: D^2 * V - a^2 * U
        prompt: |
          Water flows steadily at @{V} m/s along a round pipe of diameter @{D} cm, which splits in two. It moves at @{U} m/s in the branch of diameter @{a} cm. What is its speed in the other branch, of diameter @{b} cm?
        figures:
          - alt: A pipe of diameter @{D} cm feeds a junction, from which pipes of @{a} cm and @{b} cm lead away.
            diagram: |
              line 0,0 4,0 "@{D} cm" blue thick midarrow above
              arrow 4,0 7.5,1.5 "@{a} cm" blue
              arrow 4,0 7.5,-1.5 "@{b} cm" blue
              height 120
        number:
          answer: N / b^2
          decimals: 2
          unit: m/s
          slips:
            - value: (D * V - a * U) / b
              why: That weights each speed by a diameter. The flow area follows its square.
            - value: D^2 * V / b^2
              why: That sends the whole flow down this branch.
        verify: 'f(d, s) = 1000 * pi * (d / 200)^2 * s; near(f(D, V), f(a, U) + f(b, answer))'
        steps:
          - title: Balance the mass at the junction
            text: |
              The density is the same in all three pipes, and each area is $\pi D^2/4$. The shared factors cancel.
              $$D_1^2V_1 = D_2^2V_2 + D_3^2V_3$$
          - title: Find what is left for the second branch
            text: |
              The diameters can stay in centimeters, since that unit will cancel too.
              $$@{D}^2 \times @{V} - @{a}^2 \times @{U} = @{N}$$
          - title: Spread it over that branch's area
            text: |
              This remainder equals $D_3^2V_3$.
              $$V_3 = \frac{@{N}}{@{b}^2} \approx @{fix(N / b^2, 2)}\ \text{m/s}$$
        takeaway: At a junction it is the mass flows that add, not the speeds.
      - id: heated-duct-speed
        title: Air leaving a heated duct
        skill: 1
        kind: chain
        variants:
          - {V: 20, P: 200, Q: 160, T: 450}
          - {V: 15, P: 300, Q: 250, T: 500}
          - {V: 25, P: 180, Q: 150, T: 420}
        let:
          r: P / Q * T / 300
        prompt: |
          Air, an ideal gas, enters a long heated pipe of constant diameter at @{V} m/s, @{P} kPa and 300 K. It leaves at @{Q} kPa and @{T} K. The flow is steady, and pressures are absolute. What is its exit speed?
        choice:
          show: '@{fix(it, 1)} m/s'
          right: {value: V * r}
          wrong:
            - value: V
              why: That conserves the volume flow, which works only when the density is constant.
            - value: V * T / 300
              why: That allows for the heating, but the fall in pressure expands the air too.
            - value: V * T / 300 * Q / P
              why: That has the pressure ratio upside down. A lower pressure makes the air thinner and faster.
        verify: near(P / (0.287 * 300) * V, Q / (0.287 * T) * answer)
        steps:
          - title: Decide what is the same at both ends
            text: |
              The mass flow $AV/v$ and the area are, so the speed is proportional to the specific volume.
          - title: Find how much each kilogram swells
            text: |
              Since $v = RT/P$, both changes enlarge it.
              $$\frac{v_2}{v_1} = \frac{@{T}}{300} \times \frac{@{P}}{@{Q}} = @{r}$$
          - title: Scale the speed
            text: |
              The thinner air must move faster to carry the same mass.
              $$@{V} \times @{r} = @{V * r}\ \text{m/s}$$
        takeaway: Steady flow conserves mass flow, so a gas speeds up in a uniform pipe as its density falls.
      - id: steam-nozzle
        title: A nozzle that loses some heat
        skill: 2
        variants:
          - {a: 3052, b: 2861, V: 120, q: 11}
          - {a: 3248, b: 3057, V: 100, q: 21}
          - {a: 3265, b: 3065, V: 150, q: 8}
        let:
          D: a - b - q
          X: sqrt(V^2 + 2000 * D)
        prompt: |
          Steam enters a horizontal nozzle steadily at @{V} m/s with $h = @{a}$ kJ/kg, and leaves with $h = @{b}$ kJ/kg. It loses @{q} kJ/kg of heat on the way. What is its exit speed?
        number:
          answer: X
          decimals: 0
          unit: m/s
          slips:
            - value: sqrt(V^2 + 2 * D)
              why: That mixes kJ/kg with m²/s². The enthalpy drop must be multiplied by 1000.
            - value: V + sqrt(2000 * D)
              why: That adds speeds, but it is the kinetic energies that add.
            - value: sqrt(V^2 + 2000 * (a - b))
              why: That turns the whole enthalpy drop into speed, though some of it left as heat.
        verify: near(a + V^2 / 2000, b + q + answer^2 / 2000)
        steps:
          - title: Find the energy available for speeding up
            text: |
              A nozzle does no work, so the enthalpy drop goes only to heat and kinetic energy.
              $$@{a} - @{b} - @{q} = @{D}\ \text{kJ/kg}$$
          - title: Add the kinetic energy that it came with
            text: |
              Work in J/kg, which is the same as m²/s².
              $$@{1000 * D} + \frac{@{V}^2}{2} = @{1000 * D + V^2 / 2}$$
          - title: Convert the total to a speed
            text: |
              That total is $V_2^2/2$.
              $$\sqrt{2 \times @{1000 * D + V^2 / 2}} \approx @{fix(X, 0)}\ \text{m/s}$$
        takeaway: Put enthalpy in joules per kilogram before trading it for kinetic energy.
      - id: diffuser-exit-speed
        title: Slowing air in an intake
        skill: 2
        variants:
          - {V: 250, A: 230, B: 256}
          - {V: 220, A: 260, B: 281}
          - {V: 280, A: 220, B: 252}
        let:
          H: 1005 * (B - A)
        prompt: |
          Air enters an engine's adiabatic diffuser steadily at @{V} m/s and @{A} K, and leaves at @{B} K. Take $c_p = 1.005$ and $c_v = 0.718$ kJ/(kg·K). What is its exit speed?
        choice:
          show: '@{fix(it, 0)} m/s'
          right: {value: sqrt(V^2 - 2 * H)}
          wrong:
            - value: sqrt(V^2 - 1436 * (B - A))
              why: That uses $c_v$. A stream carries flow work as well as internal energy, so use enthalpy.
            - value: V - sqrt(2 * H)
              why: That subtracts speeds, in place of their squares.
            - value: sqrt(V^2 + 2 * H)
              why: That makes the air both hotter and faster, with nothing to supply the energy.
        verify: near(A + V^2 / 2010, B + answer^2 / 2010)
        steps:
          - title: Find the energy behind the warming
            text: |
              For a flowing gas, that is the rise in enthalpy.
              $$1005(@{B} - @{A}) = @{H}\ \text{J/kg}$$
          - title: Take it from the only source
            text: |
              There is no heat or work, so it comes out of the kinetic energy. In J/kg, that leaves
              $$\frac{@{V}^2}{2} - @{H} = @{V^2 / 2 - H}$$
          - title: Find the speed that remains
            text: |
              Double the kinetic energy and take the root.
              $$\sqrt{2 \times @{V^2 / 2 - H}} \approx @{fix(sqrt(V^2 - 2 * H), 0)}\ \text{m/s}$$
        takeaway: A diffuser warms a gas without any heat, by turning its kinetic energy into enthalpy.
      - id: nozzle-exit-area
        title: Sizing a nozzle's exit
        skill: 2
        kind: chain
        variants:
          - {m: 2, P: 300, A: 500, Q: 180, B: 440}
          - {m: 3, P: 200, A: 700, Q: 120, B: 620}
          - {m: 1.5, P: 400, A: 400, Q: 250, B: 355}
        let:
          V: sqrt(2010 * (A - B))
          v: 0.287 * B / Q
          S: 1e4 * m * v / V
        prompt: |
          An adiabatic nozzle passes a steady @{m} kg/s of air between the states shown, with negligible inlet speed. Air is an ideal gas with $c_p = 1.005$ and $R = 0.287$ kJ/(kg·K). What is the exit area?
        figures:
          - alt: Air enters a nozzle at @{P} kPa and @{A} K, and leaves at @{Q} kPa and @{B} K.
            diagram: |
              polygon 0,-1.6 4,-0.5 4,0.5 0,1.6 blue fill
              arrow 1,0 3,0
              text -0.3,0 "@{P} kPa" "@{A} K" left
              text 4.3,0 "@{Q} kPa" "@{B} K" right
              height 100
        number:
          answer: S
          decimals: 1
          unit: cm²
          slips:
            - value: 1e4 * m * 0.287 * A / P / V
              why: That uses the inlet's specific volume. The air has expanded by the time it reaches the exit.
            - value: S * sqrt(2)
              why: That drops the factor of 2 in turning kinetic energy into speed.
        verify: 'w = m / (Q / (0.287 * B) * answer / 1e4); near(1005 * A, 1005 * B + w^2 / 2)'
        steps:
          - title: Get the exit speed from the energy balance
            text: |
              The enthalpy drop $c_p\,\Delta T$ all becomes kinetic energy.
              $$\sqrt{2 \times 1005 \times @{A - B}} \approx @{fix(V, 1)}\ \text{m/s}$$
          - title: Find the specific volume there
            text: |
              Use the exit's own temperature and pressure. In m³/kg,
              $$\frac{0.287 \times @{B}}{@{Q}} \approx @{fix(v, 4)}$$
          - title: Make room for the mass flow
            text: |
              From $\dot m = AV/v$, the area is $\dot mv/V$.
              $$\frac{@{m} \times @{fix(v, 4)}}{@{fix(V, 1)}} \approx @{sig(S / 1e4, 3)}\ \text{m}^2$$
              That is @{fix(S, 1)} cm².
        takeaway: The energy balance gives a nozzle's exit speed, and the mass balance then gives its size.
  - id: turbines-and-throttles
    title: Turbines, Compressors and Throttles
    cards:
      - title: The steady-flow energy balance
        text: |
          For one steady stream, with heat counted in and shaft power counted out, and no change of height,
          $$\dot Q - \dot W = \dot m\left(\Delta h + \Delta\frac{V^2}{2}\right)$$
          A **turbine** draws power from a drop in enthalpy, and a **compressor** uses power to raise it. If 2 kg/s drops by 300 kJ/kg with no heat loss or change of speed, a turbine delivers 600 kW.

          For given end states, escaping heat lowers a turbine's output and raises a compressor's input.
      - title: A throttle keeps the enthalpy
        text: |
          A **throttle**, such as a partly closed valve, lowers the pressure with no work, and with negligible heat and change of kinetic energy. So
          $$h_2 = h_1$$
          An ideal gas therefore keeps its temperature. A saturated liquid does not: some of it flashes to vapor, and the mixture cools to the new saturation temperature. Its quality is
          $$x = \frac{h_1 - h_f}{h_g - h_f}$$
          with $h_f$ and $h_g$ at the **exit** pressure. If those are 50 and 250 kJ/kg, and $h_1$ is 90, the quality is 0.2.
    problems:
      - id: name-the-device
        title: Four devices from their measurements
        skill: 4
        prompt: |
          Air, an ideal gas, flows steadily through four adiabatic devices. Match each set of changes to its device.
        match:
          - left: $P$ falls, same $T$, same speed
            right: Throttle
            why: Neither enthalpy nor kinetic energy changes, so no work is done.
          - left: $P$ falls, $T$ falls, same speed
            right: Turbine
            why: Enthalpy is lost without becoming speed, so it must leave as work.
          - left: $P$ rises, $T$ rises, same speed
            right: Compressor
            why: Enthalpy is gained at no cost in speed, so work must enter.
          - left: $P$ rises, $T$ rises, no work
            right: Diffuser
            why: With no work, only a loss of speed can raise the enthalpy.
        steps:
          - title: Translate temperature into energy
            text: |
              An ideal gas's enthalpy depends only on its temperature, so the two rise and fall together.
          - title: Account for the cases at constant speed
            text: |
              With no heat, a change in enthalpy must be work: out for a turbine, in for a compressor, and none for a throttle.
          - title: Account for the case without work
            text: |
              The gain in enthalpy must come from kinetic energy, which is what a diffuser arranges.
        takeaway: Throttling an ideal gas lowers its pressure without cooling it, because no energy is taken out.
      - id: turbine-with-losses
        title: Power of a steam turbine
        skill: 3
        variants:
          - {m: 5, a: 3230, b: 2630, U: 40, V: 200, Q: 120}
          - {m: 8, a: 3330, b: 2680, U: 60, V: 220, Q: 150}
          - {m: 3, a: 3140, b: 2700, U: 50, V: 150, Q: 60}
        let:
          K: (V^2 - U^2) / 2000
          W: m * (a - b - K) - Q
        prompt: |
          Steam flows steadily through this turbine at @{m} kg/s, and the casing loses @{Q} kW of heat. Ignoring changes of height, what power does the shaft deliver?
        figures:
          - alt: Steam enters a turbine with @{a} kJ/kg of enthalpy at @{U} m/s, and leaves with @{b} kJ/kg at @{V} m/s.
            diagram: |
              polygon 0,-0.8 4,-1.7 4,1.7 0,0.8 "Turbine" blue fill
              arrow 0.3,2.8 0.3,1
              text 0.3,3 "h = @{a} kJ/kg" "@{U} m/s" above
              arrow 3.7,-1.7 3.7,-3.2
              text 3.3,-2.9 "h = @{b} kJ/kg" "@{V} m/s" left
              arrow 4,0 6,0 "Power" green
              height 190
        number:
          answer: W
          decimals: 0
          unit: kW
          slips:
            - value: W + m * K
              why: That ignores the kinetic energy that the faster exhaust carries away.
            - value: W + 2 * Q
              why: That adds the heat loss to the output, but it is energy that never reaches the shaft.
            - value: m * (a - b - K - Q)
              why: That treats the heat loss as an amount for each kilogram. It is already a rate.
        verify: near(m * (a + U^2 / 2000), answer + Q + m * (b + V^2 / 2000))
        steps:
          - title: Find what goes into speeding up the steam
            text: |
              Dividing by 2000 both halves the squares and converts them to kJ/kg.
              $$\frac{@{V}^2 - @{U}^2}{2000} = @{K}\ \text{kJ/kg}$$
          - title: Find what each kilogram leaves behind
            text: |
              It is the enthalpy drop, less that gain in kinetic energy.
              $$@{a} - @{b} - @{K} = @{a - b - K}\ \text{kJ/kg}$$
          - title: Scale by the flow and remove the heat
            text: |
              The shaft gets whatever the casing does not lose.
              $$@{m} \times @{a - b - K} - @{Q} \approx @{fix(W, 0)}\ \text{kW}$$
        takeaway: A turbine's enthalpy drop is shared among shaft work, lost heat and any gain in speed.
      - id: flash-steam
        title: Steam from hot condensate
        skill: 4
        variants:
          - {P: 1000, h: 763, m: 500}
          - {P: 2000, h: 909, m: 800}
          - {P: 1500, h: 845, m: 1200}
        let:
          q: (h - 467) / 2226
        prompt: |
          Saturated liquid water at @{P} kPa, with $h = @{h}$ kJ/kg, is throttled to 150 kPa at a rate of @{m} kg/h. At 150 kPa, $h_f = 467$ and $h_g = 2693$ kJ/kg. At what rate is vapor formed?
        choice:
          show: '@{fix(it, 0)} kg/h'
          right: {value: m * q}
          wrong:
            - value: '0'
              why: No heat is added, but the liquid holds more enthalpy than it can keep as a liquid at 150 kPa.
            - value: m * (1 - q)
              why: That is the flow that stays liquid.
            - value: m * (h - 467) / 2693
              why: That divides by $h_g$. Evaporating a kilogram takes only $h_g - h_f$.
        verify: near(answer * 2693 + (m - answer) * 467, m * h)
        steps:
          - title: Carry one property through the valve
            text: |
              With no heat or work, the enthalpy stays at @{h} kJ/kg. At 150 kPa, that lies between the liquid and vapor values.
          - title: Find the exit quality
            text: |
              The excess over the saturated liquid pays for evaporation.
              $$x = \frac{@{h} - 467}{2693 - 467} \approx @{fix(q, 4)}$$
          - title: Take that share of the flow
            text: |
              Quality is the vapor's fraction of the mass.
              $$@{fix(q, 4)} \times @{m} \approx @{fix(m * q, 0)}\ \text{kg/h}$$
        takeaway: A throttled saturated liquid partly evaporates, using the energy released by its own cooling.
      - id: cooled-compressor
        title: Power for a cooled compressor
        skill: 3
        kind: chain
        variants:
          - {F: 30, A: 290, B: 430, q: 25}
          - {F: 48, A: 300, B: 460, q: 40}
          - {F: 18, A: 295, B: 415, q: 30}
        let:
          m: 100 * F / 60 / (0.287 * A)
          w: 1.005 * (B - A) + q
        prompt: |
          A compressor steadily draws in @{F} m³/min of air at 100 kPa and @{A} K, and delivers it at @{B} K. Its cooling jacket removes @{q} kJ from each kilogram. Take $R = 0.287$ and $c_p = 1.005$ kJ/(kg·K), and ignore kinetic energy. What power does it need?
        number:
          answer: m * w
          decimals: 1
          unit: kW
          slips:
            - value: m * (w - 2 * q)
              why: That treats the jacket as a source of heat. The shaft must supply what the jacket removes.
            - value: F / 60 * w
              why: That uses the volume flow as if it were the mass flow.
            - value: m * (0.718 * (B - A) + q)
              why: That uses the rise in internal energy, and misses the work of pushing the air through.
        verify: 'v = 0.287 * A / 100; near(1.005 * A + answer * 60 * v / F - q, 1.005 * B)'
        steps:
          - title: Turn the intake into a mass flow
            text: |
              It is @{F / 60} m³ each second, measured at the inlet state.
              $$\frac{100 \times @{F / 60}}{0.287 \times @{A}} \approx @{fix(m, 4)}\ \text{kg/s}$$
          - title: Find the work for each kilogram
            text: |
              The shaft supplies both the rise in enthalpy and the heat that escapes.
              $$1.005 \times @{B - A} + @{q} = @{w}\ \text{kJ/kg}$$
          - title: Combine the two
            text: |
              Kilograms per second times kJ/kg gives kilowatts.
              $$@{fix(m, 4)} \times @{w} \approx @{fix(m * w, 1)}\ \text{kW}$$
        takeaway: A compressor's input equals the stream's gain in enthalpy plus the heat removed.
      - id: throttling-calorimeter
        title: Measuring the moisture in a steam main
        skill: 4
        kind: chain
        variants:
          - {P: 1, f: 763, g: 2777, T: 115}
          - {P: 2, f: 909, g: 2798, T: 112}
          - {P: 1.5, f: 845, g: 2791, T: 125}
        let:
          h: 2696 + (T - 110) / 20 * 41
          M: 100 * (g - h) / (g - f)
        prompt: |
          Wet steam flows in a main at @{P} MPa, where $h_f = @{f}$ and $h_g = @{g}$ kJ/kg. A sample throttled to 100 kPa comes out superheated, at @{T} °C. At 100 kPa, $h$ is 2696 kJ/kg at 110 °C and 2737 kJ/kg at 130 °C. What percentage of the mass in the main is **liquid**?
        number:
          answer: M
          decimals: 1
          unit: '%'
          slips:
            - value: 100 - M
              why: That is the quality, which is the vapor's share.
            - value: 100 * (g - h) / g
              why: That divides the shortfall by $h_g$. Each kilogram of liquid lacks only $h_g - h_f$.
        verify: 'H = answer / 100 * f + (1 - answer / 100) * g; near(110 + 20 * (H - 2696) / 41, T)'
        steps:
          - title: Start where the measurements fix the state
            text: |
              In the main, pressure and temperature cannot reveal the quality. The sample is superheated, so there they give the enthalpy, in kJ/kg.
              $$2696 + @{(T - 110) / 20} \times 41 = @{h}$$
          - title: Go back through the valve
            text: |
              Throttling leaves the enthalpy unchanged, so the main's steam falls short of dry vapor by
              $$@{g} - @{h} = @{round(g - h, 2)}\ \text{kJ/kg}$$
          - title: Find the liquid that explains the shortfall
            text: |
              A whole kilogram of liquid would fall short by @{g - f} kJ.
              $$\frac{@{round(g - h, 2)}}{@{g - f}} \approx @{fix(M, 1)}\%$$
        takeaway: Throttling slightly wet steam until it is superheated makes its enthalpy, and so its quality, measurable.
  - id: mixing-and-filling
    title: Mixing, Exchanging and Filling
    cards:
      - title: Several streams, one balance
        text: |
          An insulated mixing chamber or heat exchanger does no work, so in steady flow the enthalpy carried in equals that carried out:
          $$\sum_\text{in} \dot mh = \sum_\text{out} \dot mh$$
          In a **mixing chamber**, the outlet carries the sum of the inlet flows. Mixing 1 kg/s at 400 kJ/kg with 3 kg/s at 80 kJ/kg gives 4 kg/s at 160 kJ/kg.

          In a **heat exchanger**, the streams stay apart, and one gains what the other loses. For a liquid or ideal gas use $c_p\,\Delta T$, but use table enthalpies across a phase change.
      - title: Filling a tank is not steady
        text: |
          Fluid from a supply line brings its **enthalpy**, since the line does work to push it in. Once at rest in the tank, it holds only **internal energy**. For a rigid tank receiving heat $Q$,
          $$\begin{aligned} &m_2u_2 - m_1u_1 \\ &\quad = (m_2 - m_1)h_\text{line} + Q \end{aligned}$$
          An insulated tank that starts empty thus ends with $u_2 = h_\text{line}$, hotter than the line. For an ideal gas with constant specific heats, put $u = c_vT$ and $h = c_pT$, in kelvins. With $c_p/c_v = 1.3$, a 400 K line gives 520 K.
    problems:
      - id: condenser-cooling-water
        title: Cooling water for a condenser
        skill: 5
        kind: chain
        variants:
          - {m: 4, q: 0.9, a: 18, b: 28}
          - {m: 6, q: 0.92, a: 15, b: 27}
          - {m: 2.5, q: 0.88, a: 22, b: 30}
        let:
          Q: m * q * 2392
          M: Q / (4.18 * (b - a))
        prompt: |
          An insulated condenser takes in @{m} kg/s of steam with a quality of @{q}, and discharges saturated liquid at the same pressure, where $h_g - h_f = 2392$ kJ/kg. Cooling water, with $c = 4.18$ kJ/(kg·K), warms from @{a} °C to @{b} °C in its tubes. What flow of cooling water is needed?
        number:
          answer: M
          decimals: 0
          unit: kg/s
          slips:
            - value: M / q
              why: That condenses the whole flow, but part of it arrives as liquid already.
            - value: Q / (4.18 * b)
              why: That uses the water's exit temperature, in place of its rise.
        verify: near(m * (192 + q * 2392) + answer * 4.18 * a, m * 192 + answer * 4.18 * b)
        steps:
          - title: Find the heat that the steam gives up
            text: |
              Only its vapor fraction has latent heat to release.
              $$@{m} \times @{q} \times 2392 \approx @{fix(Q, 0)}\ \text{kW}$$
          - title: Find what a kilogram of cooling water takes
            text: |
              It stays liquid, so its enthalpy rises with its temperature.
              $$4.18(@{b} - @{a}) = @{4.18 * (b - a)}\ \text{kJ/kg}$$
          - title: Match the two streams
            text: |
              The shell is insulated, so the water must carry all of that heat.
              $$\frac{@{fix(Q, 0)}}{@{4.18 * (b - a)}} \approx @{fix(M, 0)}\ \text{kg/s}$$
        takeaway: Latent heat is so large that a condenser needs dozens of kilograms of cooling water for each one of steam.
      - id: filling-empty-bottle
        title: Filling an evacuated bottle
        skill: 6
        variants:
          - {gas: Air, p: 1.005, v: 0.718, t: 22}
          - {gas: Helium, p: 5.193, v: 3.116, t: 27}
          - {gas: Nitrogen, p: 1.039, v: 0.742, t: 40}
        let:
          T: t + 273
          F: T * p / v
        prompt: |
          @{gas} from a line at @{t} °C fills a rigid, insulated, evacuated bottle up to the line's pressure. It is an ideal gas with constant $c_p = @{p}$ and $c_v = @{v}$ kJ/(kg·K). What is its final temperature in the bottle? Take 0 °C as 273 K.
        choice:
          show: '$@{fix(it, 0)}$ °C'
          right: {value: F - 273}
          wrong:
            - value: t
              why: That treats the filling as steady throttling. Here the work of pushing gas in stays in the bottle.
            - value: t * p / v
              why: That applies the ratio of the specific heats to a Celsius temperature.
            - value: T * v / p - 273
              why: That swaps the two properties. Enthalpy enters, and internal energy is stored.
        verify: near(v * (answer - t), (p - v) * (t + 273))
        steps:
          - title: Compare what enters with what is stored
            text: |
              Every kilogram in the bottle came from the line, bringing the line's enthalpy. With no heat lost, $u_2 = h_\text{line}$.
          - title: Write that in temperatures
            text: |
              In kelvins, $c_vT_2 = c_pT_\text{line}$.
              $$T_2 = \frac{@{p}}{@{v}} \times @{T} \approx @{fix(F, 0)}\ \text{K}$$
          - title: Convert and interpret
            text: |
              That is @{fix(F - 273, 0)} °C. The warming comes from the flow work done by the gas behind it in the line.
        takeaway: Gas filling an empty, insulated tank ends hotter than its supply, because flow work becomes internal energy.
      - id: desuperheater-spray
        title: Spray water for a desuperheater
        skill: 5
        kind: chain
        variants:
          - {M: 12, a: 3158, b: 210}
          - {M: 20, a: 3052, b: 420}
          - {M: 8, a: 3265, b: 335}
        let:
          S: M * (a - 2777) / (a - b)
        prompt: |
          An insulated chamber sprays liquid water into superheated steam, to **deliver** a steady @{M} kg/s of saturated vapor. The enthalpies are shown. What flow of spray water is needed?
        figures:
          - alt: Steam at @{a} kJ/kg and water at @{b} kJ/kg enter a chamber. Vapor leaves at 2777 kJ/kg.
            diagram: |
              rect 0,0 2.6,4 "Mixer" blue fill
              arrow -1.4,3.2 0,3.2 orange
              text -1.5,3.2 "Steam" "@{a} kJ/kg" left
              arrow -1.4,0.8 0,0.8 blue
              text -1.5,0.8 "Water" "@{b} kJ/kg" left
              arrow 2.6,2 4,2
              text 4.1,2 "Vapor" "2777 kJ/kg" right
        number:
          answer: S
          decimals: 2
          unit: kg/s
          slips:
            - value: M * (a - 2777) / (2777 - b)
              why: That takes @{M} kg/s as the steam entering. It is the outlet flow, which includes the spray.
            - value: M - S
              why: That is the flow of superheated steam.
        verify: near(answer * (2777 - b), (M - answer) * (a - 2777))
        steps:
          - title: Balance the mass
            text: |
              Call the spray $w$. The two inlets must add up to the delivery, so the steam entering is $@{M} - w$.
          - title: Balance the enthalpy
            text: |
              No heat or work crosses the chamber's walls.
              $$\begin{aligned} &@{b}w + @{a}(@{M} - w) \\ &\quad = @{M} \times 2777 \end{aligned}$$
          - title: Collect the terms in the spray
            text: |
              Each kilogram of steam replaced by water lowers the inflow by @{a - b} kJ.
              $$w = \frac{@{M} \times @{a - 2777}}{@{a - b}} \approx @{fix(S, 2)}\ \text{kg/s}$$
        takeaway: A mixing chamber needs both balances, since its outlet carries the mass of every inlet.
      - id: heat-of-slow-fill
        title: Heat shed during a slow fill
        skill: 6
        kind: chain
        variants:
          - {V: 0.5, P: 200, Q: 800}
          - {V: 0.2, P: 100, Q: 1000}
          - {V: 1.5, P: 300, Q: 700}
        let:
          m: (Q - P) * V / 86.1
        prompt: |
          A rigid @{V} m³ tank of air at @{P} kPa is filled to @{Q} kPa from a line at 300 K, so slowly that its contents stay at 300 K. Air is an ideal gas with $c_p = 1.005$ and $R = 0.287$ kJ/(kg·K). How much heat leaves the tank?
        choice:
          show: '@{fix(it, 0)} kJ'
          right: {value: (Q - P) * V}
          wrong:
            - value: '0'
              why: The temperatures match, but the line does work to push the air in, and that energy must leave.
            - value: m * 301.5
              why: That is all the enthalpy that enters. Most of it stays as the new air's internal energy.
            - value: Q * V
              why: That counts flow work for all of the final mass, as if the tank had started empty.
        verify: 'a = P * V / 86.1; b = Q * V / 86.1; near(a * 0.718 * 300 + (b - a) * 1.005 * 300 - answer, b * 0.718 * 300)'
        steps:
          - title: Find the mass that enters
            text: |
              At a fixed volume and temperature, it follows the rise in pressure.
              $$\frac{(@{Q} - @{P}) \times @{V}}{0.287 \times 300} \approx @{fix(m, 3)}\ \text{kg}$$
          - title: Find the surplus that each kilogram brings
            text: |
              It arrives with $h$ and keeps only $u$, at the same temperature. The difference is $RT$.
              $$0.287 \times 300 = 86.1\ \text{kJ/kg}$$
          - title: Let the surplus out as heat
            text: |
              The original air's energy is unchanged, so it absorbs none.
              $$@{fix(m, 3)} \times 86.1 \approx @{(Q - P) * V}\ \text{kJ}$$
        takeaway: Filling a tank with an ideal gas at the line's temperature releases the flow work as heat.
      - id: topping-up-tank
        title: Topping up an insulated tank
        skill: 6
        kind: chain
        variants:
          - {P: 150, A: 300, Q: 850, L: 320}
          - {P: 280, A: 280, Q: 700, L: 300}
          - {P: 120, A: 300, Q: 1100, L: 350}
        let:
          a: P / A
          d: (Q - P) / (1.4 * L)
          F: Q / (a + d)
        prompt: |
          A rigid, insulated 1 m³ tank holds air at @{P} kPa and @{A} K. A line at @{L} K fills it to @{Q} kPa. Pressures are absolute, and air is an ideal gas with $c_v = 2.5R$ and $c_p = 3.5R$. What is the final temperature of the well-mixed contents?
        figures:
          - alt: A supply line at @{L} K feeds a tank through a valve. The tank starts at @{P} kPa and @{A} K.
            diagram: |
              line -1,5.5 6,5.5 "Line, @{L} K" thick arrow above
              line 2.5,5.5 2.5,4.7
              polygon 2.1,4.7 2.9,4.7 2.1,3.7 2.9,3.7
              line 2.5,3.7 2.5,3
              rect 0,0 5,3 blue fill
              text 2.5,1.5 "@{P} kPa" "@{A} K"
              height 150
        number:
          answer: F
          decimals: 0
          unit: K
          slips:
            - value: 1.4 * L
              why: That holds for a tank that starts empty. Here the air already inside shares the energy.
            - value: Q / (a + (Q - P) / L)
              why: That lets the new air bring only its internal energy, and leaves out the flow work.
        verify: 'm1 = P / (0.287 * A); m2 = Q / (0.287 * answer); near(m2 * 2.5 * answer - m1 * 2.5 * A, (m2 - m1) * 3.5 * L)'
        steps:
          - title: Find the rise in stored energy from the pressures
            text: |
              The contents hold $mc_vT = 2.5PV$, so the unknown temperature is not needed yet.
              $$2.5(@{Q} - @{P}) = @{2.5 * (Q - P)}\ \text{kJ}$$
          - title: Find how much air brought that energy
            text: |
              It came as enthalpy, $3.5\,m_\text{in}RT_\text{line}$. In kJ/K,
              $$m_\text{in}R = \frac{@{2.5 * (Q - P)}}{3.5 \times @{L}} = @{d}$$
          - title: Add the air that was already there
            text: |
              That had $m_1R = @{P}/@{A} = @{a}$ kJ/K, so now $m_2R = @{a + d}$ kJ/K.
          - title: Apply the gas law to the final state
            text: |
              The temperature is $P_2V/(m_2R)$.
              $$\frac{@{Q} \times 1}{@{a + d}} \approx @{fix(F, 0)}\ \text{K}$$
        takeaway: In a filling problem, the energy balance and the gas law together fix both the final mass and its temperature.
