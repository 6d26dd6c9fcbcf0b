skills:
  - Tell heat from work, and give each its sign
  - Read boundary work as an area on a pressure-volume diagram
  - Find the work of isothermal and polytropic processes
  - Get changes of internal energy and enthalpy from specific heats
  - Balance the energy of a rigid tank or a piston-cylinder
  - Find the temperature at which bodies in contact settle
lessons:
  - id: heat-and-work
    title: Heat and Work
    cards:
      - title: Two ways across a boundary
        text: |
          A **closed system** is a fixed mass. Energy that crosses its boundary because of a temperature difference is **heat**. Every other crossing, by a moving piston, a shaft or an electric current, is **work**. Which one occurs depends on where you draw the boundary.

          We count heat $Q$ as positive going **in**, and work $W$ as positive coming **out**. For a system at rest, the internal energy changes by
          $$\Delta U = Q - W$$
          Stirring in 5 kJ while 2 kJ of heat leaks out gives $Q = -2$, $W = -5$ and $\Delta U = 3$ kJ.
      - title: Boundary work is an area
        text: |
          A gas that slowly pushes back its boundary does the work
          $$W = \int P\,dV$$
          This is the area under its path, all the way down to zero absolute pressure. It is negative for a compression, and zero at constant volume. A kPa times a m³ is a kJ, so the path shown gives $200 \times 0.2 = 40$ kJ.

          Around a **cycle**, the net work is the enclosed area, positive if clockwise. The internal energy depends only on the state, so it returns to its starting value.
        figures:
          - alt: A gas expands from 0.1 to 0.3 cubic meters at 200 kPa. The rectangle under the path is shaded.
            plot: |
              x 0..0.4 "V (m³)" step=0.1
              y 0..300 "P (kPa)" step=100
              axes height=120
              line 0.1,200 0.3,200 fill midarrow
    problems:
      - id: classify-transfers
        title: Four transfers of energy
        skill: 1
        prompt: |
          Heat $Q$ is positive into a system, and work $W$ is positive out of it. Match each system to its energy transfer.
        match:
          - left: An insulated oven and its live electric coil
            right: $Q = 0,\ W < 0$
            why: The coil is inside the boundary, so what crosses is electricity, which is work.
          - left: Gas in a rigid can over a flame
            right: $Q > 0,\ W = 0$
            why: A temperature difference drives energy in, and no boundary moves.
          - left: Insulated gas lifting a piston
            right: $Q = 0,\ W > 0$
            why: The gas gives energy to the piston by pushing it.
          - left: Hot tea cooling in a rigid, sealed jar
            right: $Q < 0,\ W = 0$
            why: Energy leaves only because the room is colder.
        steps:
          - title: Look only at what crosses each boundary
            text: |
              A change of temperature inside proves nothing about heat. The oven warms and the expanding gas cools, yet both are insulated.
          - title: Sign the two transfers of work
            text: |
              Electricity enters the oven, which is negative work. The gas pushes outward, which is positive work.
          - title: Sign the two transfers of heat
            text: |
              The rigid containers do no work. Heat runs from hot to cold, so it enters the can and leaves the jar.
        takeaway: Heat and work are named by how energy crosses the boundary, not by what it does inside.
      - id: work-along-path
        title: Work along a two-part path
        skill: 2
        variants:
          - {A: 400, B: 200, b: 0.3, c: 0.5}
          - {A: 500, B: 200, b: 0.2, c: 0.5}
          - {A: 300, B: 100, b: 0.2, c: 0.5}
        let:
          F: A * (b - 0.1)
          G: (A + B) / 2 * (c - b)
        prompt: |
          A gas expands slowly from state 1 through 2 to 3, as shown. All three states lie on the grid. How much work does it do?
        figures:
          - alt: The pressure holds at @{A} kPa from 0.1 to @{b} cubic meters, then falls in a straight line to @{B} kPa at @{c} cubic meters.
            plot: |
              x 0..0.6 "V (m³)" step=0.1
              y 0..600 "P (kPa)" step=100
              line 0.1,@{A} @{b},@{A} @{c},@{B}
              point 0.1,@{A} "1" above
              point @{b},@{A} "2" above
              point @{c},@{B} "3" right
        number:
          answer: F + G
          decimals: 0
          unit: kJ
          slips:
            - value: F + (A - B) / 2 * (c - b)
              why: That counts only the triangle under the slope. The area goes all the way down to zero pressure.
            - value: (A + B) / 2 * (c - 0.1)
              why: That follows a straight line from 1 to 3, but work depends on the path taken.
        verify: near(answer, integrate(f(s) = A + (B - A) * max(0, s - b) / (c - b), 0.1, c), 1e-4)
        steps:
          - title: Find the area under the level part
            text: |
              From 1 to 2 the pressure is constant, so the area is a rectangle.
              $$@{A}(@{b} - 0.1) = @{F}\ \text{kJ}$$
          - title: Find the area under the slope
            text: |
              On a straight line, the mean pressure is midway between the ends.
              $$\frac{@{A} + @{B}}{2}(@{c} - @{b}) = @{G}\ \text{kJ}$$
          - title: Combine the parts
            text: |
              The volume grows in both, so both are work done by the gas.
              $$@{F} + @{G} = @{F + G}\ \text{kJ}$$
        takeaway: Boundary work is the whole area between the actual path and the volume axis.
      - id: stirred-and-cooled
        title: Three transfers at once
        skill: 1
        variants:
          - {p: 200, t: 3, q: 10, w: 14}
          - {p: 150, t: 5, q: 22, w: 8}
          - {p: 250, t: 4, q: 15, w: 20}
        let:
          S: p * t * 0.06
        prompt: |
          A paddle delivers @{p} W to the gas in a cylinder for @{t} minutes. Meanwhile the gas does @{w} kJ of work on the piston and loses @{q} kJ of heat. What is the change in its internal energy?
        choice:
          show: '$@{round(it, 3)}$ kJ'
          right: {value: S - q - w}
          wrong:
            - value: S + q - w
              why: That counts the heat as a gain, but it leaves the gas.
            - value: S - q + w
              why: That counts the piston's work as an input, but the gas pays for it.
            - value: -S - q - w
              why: That counts the paddle's work as done by the gas. It is done on the gas.
        verify: near(integrate(f(s) = p / 1000, 0, 60 * t), answer + q + w)
        steps:
          - title: Turn the paddle's power into energy
            text: |
              It runs for @{60 * t} s at @{p / 1000} kW.
              $$@{p / 1000} \times @{60 * t} = @{S}\ \text{kJ}$$
          - title: Sign the transfers
            text: |
              Heat leaves, so $Q = -@{q}$ kJ. The piston's work comes out and the paddle's goes in.
              $$W = @{w} - @{S} = @{w - S}\ \text{kJ}$$
          - title: Balance the energy
            text: |
              In $Q - W$, a negative work adds energy.
              $$\Delta U = -@{q} - (@{w - S}) = @{S - q - w}\ \text{kJ}$$
        takeaway: Each kind of work gets its own sign, according to whether the system gives or receives it.
      - id: triangular-cycle
        title: Net heat around a loop
        skill: 2
        kind: chain
        variants:
          - {L: 100, H: 400, c: 0.5}
          - {L: 200, H: 500, c: 0.4}
          - {L: 100, H: 500, c: 0.5}
        let:
          d: c - 0.1
          W: -(H - L) * d / 2
        prompt: |
          A gas goes slowly around the cycle 1 → 2 → 3 → 1, whose corners lie on the grid. What is the net heat transfer in one cycle, counting heat **into** the gas as positive?
        figures:
          - alt: State 1 is at 0.1 cubic meters and @{L} kPa, 2 at @{c} cubic meters and @{L} kPa, and 3 at 0.1 cubic meters and @{H} kPa. Straight lines join them.
            plot: |
              x 0..0.6 "V (m³)" step=0.1
              y 0..600 "P (kPa)" step=100
              line 0.1,@{L} @{c},@{L} blue midarrow
              line @{c},@{L} 0.1,@{H} blue midarrow
              line 0.1,@{H} 0.1,@{L} blue midarrow
              point 0.1,@{L} "1" left
              point @{c},@{L} "2" right
              point 0.1,@{H} "3" left
        number:
          answer: W
          decimals: 0
          unit: kJ
          slips:
            - value: -W
              why: That would suit a clockwise loop. Here the gas is compressed at a higher pressure than it expands at.
            - value: '0'
              why: It is the internal energy that returns to its start. Heat and work need not add to zero separately.
            - value: -(H + L) * d / 2
              why: That is the work of the compression alone, without the expansion from 1 to 2.
        verify: near(answer, integrate(f(s) = L, 0.1, c) - integrate(g(s) = H + (L - H) * (s - 0.1) / (c - 0.1), 0.1, c))
        steps:
          - title: Link the heat to something that the diagram shows
            text: |
              The gas ends in its starting state, so $\Delta U = 0$ and the net heat equals the net work.
          - title: Find the work of each leg
            text: |
              The vertical leg does none. The compression has a mean pressure of @{(H + L) / 2} kPa.
              $$W_{12} = @{L} \times @{d} = @{L * d}\ \text{kJ}$$
              $$W_{23} = -@{(H + L) / 2} \times @{d} = @{-(H + L) / 2 * d}\ \text{kJ}$$
          - title: Add them
            text: |
              The gas receives net work, and must shed it as heat.
              $$Q = @{L * d} - @{(H + L) / 2 * d} = @{W}\ \text{kJ}$$
        takeaway: Over a cycle, net heat equals net work, and both are negative for a counterclockwise loop.
      - id: heat-on-other-path
        title: The same states by another route
        skill: 5
        kind: chain
        variants:
          - {H: 400, L: 200, c: 0.4, Q: 220}
          - {H: 500, L: 200, c: 0.5, Q: 325}
          - {H: 300, L: 100, c: 0.5, Q: 170}
        let:
          d: c - 0.1
          U: Q - H * d
        prompt: |
          A gas absorbs a net @{Q} kJ of heat in going slowly from state 1 to state 2 by way of A. How much net heat does it absorb if it goes by way of B? All four states lie on the grid.
        figures:
          - alt: State 1 is at 0.1 cubic meters and @{H} kPa, and 2 is at @{c} cubic meters and @{L} kPa. They are opposite corners of a rectangle, with A at its upper right and B at its lower left.
            plot: |
              x 0..0.6 "V (m³)" step=0.1
              y 0..600 "P (kPa)" step=100
              line 0.1,@{H} @{c},@{H} @{c},@{L} blue
              line 0.1,@{H} 0.1,@{L} @{c},@{L} orange dashed
              point 0.1,@{H} "1" above-left
              point @{c},@{H} "A" above-right
              point 0.1,@{L} "B" below-left
              point @{c},@{L} "2" below-right
        number:
          answer: U + L * d
          decimals: 0
          unit: kJ
          slips:
            - value: Q
              why: Heat depends on the path. It is the change in internal energy that the two routes share.
            - value: U
              why: That is the change in internal energy. The heat must also pay for the work from B to 2.
            - value: Q + (H - L) * d
              why: That has the work's sign reversed. The route with less work output needs less heat.
        verify: near(Q - answer, integrate(f(s) = H - L, 0.1, c))
        steps:
          - title: Find the work along each route
            text: |
              Only the horizontal legs change the volume.
              $$W_A = @{H} \times @{d} = @{H * d}\ \text{kJ}$$
              $$W_B = @{L} \times @{d} = @{L * d}\ \text{kJ}$$
          - title: Use the known route to get what both share
            text: |
              Internal energy is a property, so its change depends only on states 1 and 2.
              $$\Delta U = @{Q} - @{H * d} = @{U}\ \text{kJ}$$
          - title: Balance the other route
            text: |
              Its heat supplies that same rise, plus its own work.
              $$Q_B = @{U} + @{L * d} = @{U + L * d}\ \text{kJ}$$
        takeaway: Heat and work each depend on the path, but their difference does not.
  - id: gas-processes
    title: Gas Processes and Specific Heats
    cards:
      - title: Work when the pressure varies
        text: |
          Many slow processes are **polytropic**, with $PV^n$ constant. Integrating $P\,dV$ gives the work done by the gas:
          $$W = \frac{P_2V_2 - P_1V_1}{1 - n}$$
          For an ideal gas, the numerator is $mR(T_2 - T_1)$. An **isothermal** ideal gas has $n = 1$, and needs a logarithm:
          $$W = P_1V_1\ln\frac{V_2}{V_1}$$
          Doubling 1 m³ from 100 kPa isothermally gives 69.3 kJ. Constant pressure is $n = 0$, and a larger $n$ makes the pressure change more steeply.
      - title: Two specific heats
        text: |
          **Enthalpy** is $h = u + Pv$. For an ideal gas, both $u$ and $h$ depend on temperature alone, so in **any** process
          $$\Delta u = c_v\,\Delta T, \quad \Delta h = c_p\,\Delta T$$
          Since $Pv = RT$, the specific heats differ by the gas constant: $c_p = c_v + R$. Warming air by 10 K adds 7.18 kJ/kg to $u$ and 10.05 kJ/kg to $h$.

          At constant pressure, with only boundary work, the heat equals the change in enthalpy. If a specific heat varies, integrate it over the temperature.
    problems:
      - id: isothermal-compression
        title: Compressing air at a steady temperature
        skill: 3
        variants:
          - {P: 100, V: 0.4, Q: 500}
          - {P: 150, V: 0.2, Q: 600}
          - {P: 120, V: 0.8, Q: 360}
        let:
          W: P * V * log(Q / P)
        prompt: |
          A piston slowly compresses @{V} m³ of air, an ideal gas, from @{P} kPa to @{Q} kPa absolute. Cooling keeps its temperature constant. How much work is done **on** the air?
        number:
          answer: W
          decimals: 1
          unit: kJ
          slips:
            - value: P * V * (1 - P / Q)
              why: That holds the starting pressure throughout, but it climbs as the volume shrinks.
            - value: (P + Q) / 2 * V * (1 - P / Q)
              why: That follows a straight line between the states. The isotherm sags below it.
            - value: P * V * log10(Q / P)
              why: That uses the base-10 logarithm. Integrating $1/V$ gives the natural one.
        verify: near(answer, integrate(f(s) = P * V / s, V * P / Q, V))
        steps:
          - title: Find what stays constant along the path
            text: |
              A fixed temperature fixes the product $PV$.
              $$@{P} \times @{V} = @{P * V}\ \text{kJ}$$
          - title: Find the volume ratio
            text: |
              The pressure is multiplied by @{Q / P}, so the volume is divided by @{Q / P}.
          - title: Integrate under the isotherm
            text: |
              With $P = @{P * V}/V$, the work put in is $@{P * V}\ln(V_1/V_2)$.
              $$@{P * V}\ln(@{Q / P}) \approx @{fix(W, 1)}\ \text{kJ}$$
        takeaway: Isothermal work for an ideal gas is the constant product of pressure and volume times the natural logarithm of the volume ratio.
      - id: rank-expansions
        title: Four ways to double a volume
        skill: 3
        prompt: |
          Four identical samples of an ideal gas each expand slowly to twice their volume. Order the processes by the work that the gas does, least first.
        order:
          - text: Keeping $PV^{1.4}$ constant
            why: Its pressure falls fastest, to 0.38 of the starting value.
          - text: Keeping $T$ constant
            why: Its pressure falls only to half.
          - text: Keeping $P$ constant
            why: The full starting pressure acts over the whole stroke.
          - text: Keeping $P/V$ constant
            why: Its pressure rises with the volume, and ends doubled.
        verify: integrate("x^(-1.4)", 1, 2) < integrate("1 / x", 1, 2) and integrate("1 / x", 1, 2) < 1 and 1 < integrate("x", 1, 2)
        steps:
          - title: Decide what makes one area larger than another
            text: |
              All four paths start at one point and span the same volumes. The path at the higher pressure does more work.
          - title: Write each as a polytropic process
            text: |
              Constant temperature has $n = 1$, constant pressure has $n = 0$, and constant $P/V$ has $n = -1$.
          - title: Compare the pressures along the way
            text: |
              The pressure follows $V^{-n}$, so the paths never cross again. From the largest $n$ down, they end at 0.38, 0.5, 1 and 2 times the starting pressure.
        takeaway: For a given expansion from a given state, a larger polytropic exponent means less work.
      - id: varying-specific-heat
        title: A specific heat that rises with temperature
        skill: 4
        kind: chain
        variants:
          - {A: 400, B: 1000}
          - {A: 500, B: 900}
          - {A: 400, B: 700}
        let:
          c: 0.93 + 0.0001 * (A + B)
          D: B - A
        prompt: |
          Air, an ideal gas with $R = 0.287$ kJ/(kg·K), is heated from @{A} K to @{B} K. Over this range, with $T$ in kelvins and $c_p$ in kJ/(kg·K),
          $$c_p = 0.93 + 0.0002\,T$$
          By how much does its specific **internal energy** rise?
        choice:
          show: '@{fix(it, 0)} kJ/kg'
          right: {value: (c - 0.287) * D}
          wrong:
            - value: c * D
              why: That is the rise in enthalpy, which includes the rise in $Pv$.
            - value: (0.643 + 0.0002 * A) * D
              why: That keeps the specific heat at its value for the starting temperature.
            - value: (c + 0.287) * D
              why: That adds $R$ to $c_p$. The constant-volume specific heat is the smaller one.
        verify: near(answer + 0.287 * B - 0.287 * A, integrate(f(s) = 0.93 + 0.0002 * s, A, B))
        steps:
          - title: Average the specific heat over the range
            text: |
              It is linear, so its mean is its value at the middle temperature. In kJ/(kg·K),
              $$0.93 + 0.0002 \times @{(A + B) / 2} = @{c}$$
          - title: Switch to the specific heat for internal energy
            text: |
              For an ideal gas, $c_v = c_p - R$ at every temperature.
              $$@{c} - 0.287 = @{c - 0.287}$$
          - title: Apply it over the temperature rise
            text: |
              This holds whether or not the volume was constant.
              $$@{c - 0.287} \times @{D} \approx @{fix((c - 0.287) * D, 0)}\ \text{kJ/kg}$$
        takeaway: Use the specific heat that belongs to the property wanted, averaged over the temperature range.
      - id: share-of-heat-stored
        title: Where the heat goes under a free piston
        skill: 4
        kind: chain
        variants:
          - {gas: nitrogen, c: 1.039, R: 0.297, Q: 60}
          - {gas: argon, c: 0.520, R: 0.208, Q: 45}
          - {gas: carbon dioxide, c: 0.846, R: 0.189, Q: 80}
        prompt: |
          A cylinder of @{gas} receives @{Q} kJ of heat at constant pressure, under a free piston. It is an ideal gas with constant $c_p = @{c}$ and $R = @{R}$ kJ/(kg·K). By how much does its internal energy rise?
        number:
          answer: Q * (c - R) / c
          decimals: 1
          unit: kJ
          slips:
            - value: Q
              why: That is the rise in enthalpy. Part of the heat leaves again as work on the piston.
            - value: Q * R / c
              why: That is the work done on the piston. The rest of the heat is what stays.
        verify: 'dT = answer / (2 * (c - R)); dV = 2 * R * dT / 150; near(answer + 150 * dV, Q)'
        steps:
          - title: Relate the heat to the temperature rise
            text: |
              At constant pressure, $Q = mc_p\,\Delta T$. Neither the mass nor the rise is known, but their product is.
              $$m\,\Delta T = \frac{@{Q}}{@{c}} \approx @{fix(Q / c, 2)}\ \text{kg K}$$
          - title: Find the other specific heat
            text: |
              Internal energy follows $c_v$, even though the volume changes. In kJ/(kg·K),
              $$c_v = @{c} - @{R} = @{c - R}$$
          - title: Find the energy that stays in the gas
            text: |
              It is $c_v$ times that same product.
              $$@{c - R} \times @{fix(Q / c, 2)} \approx @{fix(Q * (c - R) / c, 1)}\ \text{kJ}$$
              The other @{fix(Q * R / c, 1)} kJ pushes the piston.
        takeaway: An ideal gas heated at constant pressure stores a fixed share of the heat, and passes the rest on as work.
      - id: polytropic-heat
        title: Heat in a polytropic compression
        skill: 3
        kind: chain
        variants:
          - {m: 2, n: 1.25, T: 420}
          - {m: 0.5, n: 1.2, T: 400}
          - {m: 3, n: 1.3, T: 480}
        let:
          D: T - 300
          W: m * 0.287 * D / (1 - n)
          U: m * 0.718 * D
        prompt: |
          A piston slowly compresses @{m} kg of air with $PV^{@{n}}$ constant, taking it from 300 K to @{T} K. Air is an ideal gas with $R = 0.287$ and $c_v = 0.718$ kJ/(kg·K). What is the heat transfer, counting heat **into** the air as positive?
        number:
          answer: U + W
          decimals: 1
          unit: kJ
          slips:
            - value: U
              why: That is the rise in internal energy, which equals the heat only when no work is done.
            - value: U - W
              why: That counts the compression as work done by the air.
            - value: W
              why: That sends all the work out as heat, as in an isothermal process. Some stays to warm the air.
        verify: 'V = (300 / T)^(1 / (n - 1)); near(answer + integrate(f(s) = m * 0.287 * 300 / s^n, V, 1), m * 0.718 * (T - 300))'
        steps:
          - title: Write the work in terms of temperatures
            text: |
              The gas law turns $P_2V_2 - P_1V_1$ into $mR\,\Delta T$, so the work done by the air is
              $$\frac{@{m} \times 0.287 \times @{D}}{1 - @{n}} \approx @{fix(W, 2)}\ \text{kJ}$$
          - title: Find how much energy the air keeps
            text: |
              Its internal energy depends only on its temperature.
              $$@{m} \times 0.718 \times @{D} = @{fix(U, 2)}\ \text{kJ}$$
          - title: Close the balance
            text: |
              The first law gives $Q = \Delta U + W$.
              $$@{fix(U, 2)} - @{fix(-W, 2)} \approx @{fix(U + W, 1)}\ \text{kJ}$$
              More work goes in than the air keeps, so it loses heat even as it warms.
        takeaway: A rising temperature does not mean that heat is entering, since work can more than make up for a loss.
  - id: energy-balances
    title: Balancing the Energy
    cards:
      - title: Let the container choose the property
        text: |
          A **rigid** tank does no boundary work, so heat and electrical work go into internal energy:
          $$Q + W_\text{elec, in} = m(u_2 - u_1)$$
          Under a **free piston** the pressure is constant, and the boundary work $P\,\Delta V$ joins $\Delta U$ to make enthalpy:
          $$Q + W_\text{elec, in} = m(h_2 - h_1)$$
          Raising $h$ by 50 kJ/kg in 2 kg takes 100 kJ. If the pressure varies, as it does along a straight line under a linear spring, find the work as an area and use $Q = \Delta U + W$.
      - title: Settling to one temperature
        text: |
          Inside a rigid, insulated boundary, the total internal energy is fixed. Solids and liquids have a single specific heat $c$, while gases use $c_v$:
          $$\sum mc\,(T_f - T_\text{start}) = 0$$
          So the final temperature is a mean weighted by each body's **heat capacity**, $mc$. Bodies of 3 kJ/K at 20 °C and 1 kJ/K at 60 °C settle at 30 °C.

          Melting absorbs a further **latent heat** for each kilogram, with no change of temperature. The meltwater then warms like any other water.
    problems:
      - id: quenched-forging
        title: Quenching a forging
        skill: 6
        variants:
          - {m: 20, T: 800, M: 100, t: 30}
          - {m: 12, T: 850, M: 80, t: 25}
          - {m: 30, T: 820, M: 250, t: 40}
        let:
          A: 0.7 * m
          B: 2 * M
          F: (A * T + B * t) / (A + B)
        prompt: |
          A @{m} kg steel forging at @{T} °C is lowered into @{M} kg of oil at @{t} °C. Over their temperature ranges, the specific heats average 0.70 kJ/(kg·K) for steel and 2.0 for oil. No oil boils off, and no heat goes to the tank or the room. At what temperature do they settle?
        choice:
          show: '@{fix(it, 1)} °C'
          right: {value: F}
          wrong:
            - value: (m * T + M * t) / (m + M)
              why: That weights by mass alone, but a kilogram of oil holds nearly three times as much energy for each degree.
            - value: t + A * (T - t) / B
              why: That cools the steel all the way to the oil's starting temperature. It stops where the two meet.
            - value: (0.7 * T + 2 * t) / 2.7
              why: That weights by specific heat alone, as if the masses were equal.
        verify: near(m * 0.7 * (T - answer), M * 2 * (answer - t))
        steps:
          - title: Find each body's energy for one degree
            text: |
              Mass times specific heat gives @{A} kJ/K for the steel and @{B} kJ/K for the oil.
          - title: Equate the loss and the gain
            text: |
              Both end at the same temperature, and no energy escapes.
              $$@{A}(@{T} - T_f) = @{B}(T_f - @{t})$$
          - title: Gather the unknown
            text: |
              The result lies near the oil's temperature, since its capacity is far larger. In °C,
              $$T_f = \frac{@{A * T} + @{B * t}}{@{A + B}} \approx @{fix(F, 1)}$$
        takeaway: The final temperature is a mean of the starting ones, weighted by mass times specific heat.
      - id: heater-under-piston
        title: How long a heater must run
        skill: 5
        kind: chain
        variants:
          - {m: 2, q: 0.8, p: 1.5, L: 0.3}
          - {m: 3, q: 0.6, p: 2.5, L: 0.5}
          - {m: 1.5, q: 0.9, p: 1.2, L: 0.2}
        let:
          h: 505 + 2201 * q
          E: m * (2871 - h)
        prompt: |
          A free piston holds @{m} kg of water at 200 kPa, with a quality of @{q}. A @{p} kW electric heater runs inside, while @{L} kW of heat leaks out. How long does the water take to reach 200 °C? Values at 200 kPa, in kJ/kg:

          | State | $u$ | $h$ |
          |---|---|---|
          | Sat. liquid | 504 | 505 |
          | Sat. vapor | 2529 | 2706 |
          | 200 °C | 2655 | 2871 |
        number:
          answer: E / (p - L) / 60
          decimals: 1
          unit: min
          slips:
            - value: m * (2655 - 504 - 2025 * q) / (p - L) / 60
              why: That uses internal energy, and so leaves out the work of lifting the piston.
            - value: E / p / 60
              why: That keeps all of the heater's power in the water, ignoring the leak.
        verify: near(m * q * 2706 + m * (1 - q) * 505 + 60 * answer * p, m * 2871 + 60 * answer * L)
        steps:
          - title: Choose the property that suits the container
            text: |
              The pressure is constant, so enthalpy covers both the stored energy and the piston's work. It starts at
              $$505 + @{q} \times 2201 = @{h}\ \text{kJ/kg}$$
          - title: Find the net energy needed
            text: |
              This finishes the evaporation and then superheats the vapor.
              $$@{m}(2871 - @{h}) = @{E}\ \text{kJ}$$
          - title: Supply it at the net rate
            text: |
              After the leak, @{p - L} kW is left, or @{60 * (p - L)} kJ each minute.
              $$\frac{@{E}}{@{60 * (p - L)}} \approx @{fix(E / (p - L) / 60, 1)}\ \text{min}$$
        takeaway: At constant pressure, using enthalpy accounts for the boundary work automatically.
      - id: two-gases-one-wall
        title: Two gases across a metal wall
        skill: 6
        kind: chain
        variants:
          - {P: 600, A: 600, Q: 150, B: 300}
          - {P: 500, A: 500, Q: 450, B: 300}
          - {P: 400, A: 800, Q: 300, B: 300}
        let:
          C: 1.5 * P / A
          D: 2.5 * Q / B
          F: (C * A + D * B) / (C + D)
        prompt: |
          A thin, fixed metal wall divides a rigid, insulated tank into two spaces of 1 m³. One holds helium at @{P} kPa and @{A} K, and the other nitrogen at @{Q} kPa and @{B} K. Both are ideal gases, with $c_v = 1.5R$ for helium and $2.5R$ for nitrogen, where $R$ is each gas's own constant. What common temperature do they reach?
        number:
          answer: F
          decimals: 0
          unit: K
          slips:
            - value: (P + Q) / (P / A + Q / B)
              why: That weights by the amount of gas alone. A mole of nitrogen stores more energy for each degree.
            - value: (2.5 * P + 3.5 * Q) / (2.5 * P / A + 3.5 * Q / B)
              why: That uses $c_p$, but the fixed wall keeps each gas at constant volume.
        verify: 'a = P / (2.077 * A); b = Q / (0.2968 * B); near(a * 1.5 * 2.077 * (A - answer), b * 2.5 * 0.2968 * (answer - B))'
        steps:
          - title: Get each heat capacity from the gas law
            text: |
              Since $mR = PV/T$, neither mass is needed. For helium and then nitrogen, $mc_v$ is
              $$1.5 \times \frac{@{P} \times 1}{@{A}} = @{C}\ \text{kJ/K}$$
              $$2.5 \times \frac{@{Q} \times 1}{@{B}} = @{D}\ \text{kJ/K}$$
          - title: Keep the total internal energy fixed
            text: |
              No wall moves and no heat escapes, so one gas gains what the other loses.
              $$@{C}(@{A} - T_f) = @{D}(T_f - @{B})$$
          - title: Solve for the shared temperature
            text: |
              The pressures need not end equal, because the wall is fixed.
              $$T_f = \frac{@{C * A} + @{D * B}}{@{C + D}} \approx @{fix(F, 0)}\ \text{K}$$
        takeaway: Gases in fixed volumes share energy according to their constant-volume heat capacities.
      - id: ice-in-water
        title: Chilling water with ice
        skill: 6
        kind: chain
        variants:
          - {m: 0.3, c: 10, M: 2, T: 30}
          - {m: 0.5, c: 18, M: 3, T: 25}
          - {m: 0.4, c: 15, M: 1.5, T: 50}
        let:
          N: m * (2.1 * c + 334)
          S: M * 4.18 * T
          C: (m + M) * 4.18
        prompt: |
          An insulated jug of negligible heat capacity holds @{M} kg of water at @{T} °C. Then @{m} kg of ice at −@{c} °C is added. The specific heats are 4.18 kJ/(kg·K) for water and 2.1 for ice, and melting at 0 °C takes 334 kJ/kg. What is the final temperature?
        number:
          answer: (S - N) / C
          decimals: 1
          unit: °C
          slips:
            - value: (S - N) / (M * 4.18)
              why: That leaves the meltwater at 0 °C, but it too must warm to the final temperature.
            - value: (S - m * 334) / C
              why: That starts the ice at 0 °C. It must first be warmed to its melting point.
            - value: (S - m * 2.1 * c) / C
              why: That leaves out the latent heat, which is most of the ice's cooling effect.
        verify: near(m * 2.1 * c + m * 334 + m * 4.18 * answer, M * 4.18 * (T - answer))
        steps:
          - title: Find what it takes to melt all the ice
            text: |
              It must warm to 0 °C and then change phase.
              $$@{m}(2.1 \times @{c} + 334) = @{N}\ \text{kJ}$$
          - title: Check that the water can supply that
            text: |
              Cooling it to 0 °C would release
              $$@{M} \times 4.18 \times @{T} = @{S}\ \text{kJ}$$
              That is more than enough, so no ice survives.
          - title: Share the surplus among all the liquid
            text: |
              It lifts @{m + M} kg of water above 0 °C by
              $$\frac{@{S} - @{N}}{@{m + M} \times 4.18} \approx @{fix((S - N) / C, 1)}\ \text{K}$$
              The jug ends at @{fix((S - N) / C, 1)} °C.
        takeaway: With a phase change, test whether it finishes before solving for a final temperature.
      - id: spring-loaded-piston
        title: Heating against a spring
        skill: 5
        kind: chain
        variants:
          - {P: 150, V: 0.02, k: 10, d: 0.1}
          - {P: 200, V: 0.03, k: 40, d: 0.2}
          - {P: 120, V: 0.05, k: 30, d: 0.3}
        let:
          P2: P + k * d / 0.1
          V2: V + 0.1 * d
          W: (P + P2) / 2 * 0.1 * d
          U: 2.5 * (P2 * V2 - P * V)
        prompt: |
          A frictionless piston of area 0.1 m² rests on @{V} m³ of air at @{P} kPa absolute, just touching a relaxed spring of stiffness @{k} kN/m. Slow heating lifts the piston by @{d} m. Treating air as an ideal gas with $c_v = 2.5R$, how much heat was added?
        figures:
          - alt: Air in a vertical cylinder holds up a piston. A spring joins the top of the piston to a fixed ceiling.
            diagram: |
              line 0,5.5 0,0 4,0 4,5.5
              rect 0,0 4,2.6 "Air" blue fill
              rect 0,2.6 4,3.2 gray fill
              spring 2,3.2 2,6.5
              ground 0.5,6.5 3.5,6.5 above
              arrow -2.2,1.3 -0.1,1.3 "Q" orange tail
              height 160
        number:
          answer: U + W
          decimals: 2
          unit: kJ
          slips:
            - value: U
              why: That is the rise in internal energy alone. The heat also pays for the work.
            - value: U + k * d^2 / 2
              why: That counts only the work stored in the spring. The air also lifts the piston and pushes back the atmosphere.
            - value: 3.5 * P * 0.1 * d
              why: That keeps the pressure constant, but the spring pushes harder as it is compressed.
        verify: near(answer, integrate(f(s) = 3.5 * (P + k * s / 0.1) * 0.1 + 2.5 * (V + 0.1 * s) * k / 0.1, 0, d))
        steps:
          - title: Find the final volume and pressure
            text: |
              The piston sweeps @{0.1 * d} m³, making @{V2} m³. The spring's force, spread over the piston, adds to the pressure.
              $$@{P} + \frac{@{k} \times @{d}}{0.1} = @{P2}\ \text{kPa}$$
          - title: Find the work from the shape of the path
            text: |
              The pressure rises linearly with the volume, so the area is a trapezoid.
              $$\frac{@{P} + @{P2}}{2} \times @{0.1 * d} = @{W}\ \text{kJ}$$
          - title: Find the stored energy without the temperatures
            text: |
              Since $mRT = PV$, the rise $mc_v\,\Delta T$ is $2.5(P_2V_2 - P_1V_1)$.
              $$2.5(@{P2 * V2} - @{P * V}) = @{U}\ \text{kJ}$$
          - title: Let the heat cover both
            text: |
              It is the only energy entering the air.
              $$Q = @{U} + @{W} = @{U + W}\ \text{kJ}$$
        takeaway: When neither pressure nor volume is constant, find the work and the internal energy separately and add them.
