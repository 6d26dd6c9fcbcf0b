skills:
  - Find the pump and turbine work in a Rankine cycle
  - Find a steam plant's efficiency and steam flow
  - Predict the effects of pressure, superheat and reheat
  - Find the steam bled to an open feedwater heater
  - Follow a refrigerant around a vapor-compression cycle
  - Get cooling capacity and COP from a refrigerant's enthalpies
lessons:
  - id: rankine-cycle
    title: The Rankine Cycle
    cards:
      - title: Four devices in a loop
        text: |
          In the ideal **Rankine cycle**, a pump raises saturated liquid (1) to the boiler pressure (2). The boiler turns it to steam (3), a turbine expands it (4), and a condenser returns it to liquid.

          The pump and turbine are isentropic, and the boiler and condenser keep their pressures. The exhaust is usually wet, so $s_4 = s_3$ gives its quality, and that gives $h_4$. A real turbine delivers only its isentropic efficiency times the ideal work, and a real pump needs the ideal work divided by its efficiency.
        figures:
          - alt: On temperature and entropy axes, the cycle goes from liquid at 1 up to 2, across the dome to superheated steam at 3, straight down to wet steam at 4, and back to 1.
            plot: |
              x -0.5..9.5 "s" bare
              y 0..500 "T" bare
              axes nogrid
              curve 0.3,20 1.31,100 2.33,200 3.26,300 4.41,374 5.71,300 6.43,200 7.35,100 8.67,20 gray thin
              line 1.31,100 1.31,140 2.8,250 6.07,250 6.58,350 6.94,450 6.94,100 1.31,100 blue
              point 1.31,100 "1" below-right
              point 1.31,140 "2" above
              point 6.94,450 "3" right
              point 6.94,100 "4" below
      - title: Work, heat and flow
        text: |
          Each device's energy transfer is its change in enthalpy. Liquid barely compresses, so the ideal pump's is simply
          $$w_P = v\,(P_2 - P_1)$$
          With $v = 0.001$ m³/kg, a rise of 2000 kPa takes only 2 kJ/kg. The turbine gives $w_T = h_3 - h_4$, and the boiler supplies $q_\text{in} = h_3 - h_2$. So
          $$\eta = \frac{w_T - w_P}{q_\text{in}}$$
          The condenser rejects the rest of the heat. The plant's net power is the steam flow times the net work of each kilogram.
    problems:
      - id: rankine-devices
        title: What each device does to the water
        skill: 1
        kind: recall
        prompt: |
          Match each device in an ideal Rankine cycle to its effect on the water.
        match:
          - left: Pump
            right: Same entropy, enthalpy rises
            why: It does a little work on the liquid, reversibly and without heat.
          - left: Boiler
            right: Same pressure, entropy rises
            why: Heat enters, and carries entropy in with it.
          - left: Turbine
            right: Same entropy, enthalpy falls
            why: The steam gives up work, reversibly and without heat.
          - left: Condenser
            right: Same pressure, entropy falls
            why: Heat leaves, and takes away the entropy that the boiler added.
        steps:
          - title: Separate the devices that exchange work from those that exchange heat
            text: |
              The pump and turbine are adiabatic and reversible, so they keep the entropy. The boiler and condenser are frictionless passages, so they keep the pressure.
          - title: Follow the work
            text: |
              Work entering at the pump raises the enthalpy, and work leaving at the turbine lowers it.
          - title: Follow the heat
            text: |
              Entropy travels with heat, into the water at the boiler and out of it at the condenser.
        takeaway: A Rankine cycle alternates isentropic work with heat transfer at constant pressure.
      - id: feed-pump-power
        title: Power for a feed pump
        skill: 1
        variants:
          - {m: 40, P: 8, n: 80}
          - {m: 25, P: 6, n: 75}
          - {m: 60, P: 12, n: 85}
        let:
          w: 0.00102 * (1000 * P - 20)
          W: m * w * 100 / n
        prompt: |
          A feed pump with an isentropic efficiency of @{n}% raises @{m} kg/s of water from 20 kPa to @{P} MPa. The water is incompressible, with $v = 0.00102$ m³/kg. What power does the pump need?
        number:
          answer: W
          decimals: 0
          unit: kW
          slips:
            - value: m * w
              why: That is the power of an ideal pump.
            - value: m * w * n / 100
              why: That multiplies by the efficiency, which would make the real pump better than the ideal one.
        verify: 'head = (P * 1e6 - 2e4) * 0.00102 / 9.81; near(answer * 10 * n, m * 9.81 * head)'
        steps:
          - title: Find the ideal work for a kilogram
            text: |
              The volume is constant, so $\int v\,dP$ is $v\,\Delta P$. Pressures in kPa give kJ/kg.
              $$0.00102(@{1000 * P} - 20) \approx @{fix(w, 3)}$$
          - title: Allow for the pump's losses
            text: |
              A device that consumes work needs more than the ideal amount.
              $$\frac{@{fix(w, 3)}}{@{n / 100}} \approx @{fix(W / m, 2)}\ \text{kJ/kg}$$
          - title: Scale by the flow of water
            text: |
              Every kilogram sent to the boiler passes through the pump.
              $$@{m} \times @{fix(W / m, 2)} \approx @{fix(W, 0)}\ \text{kW}$$
        takeaway: Pumping takes little work because a liquid's specific volume is so small.
      - id: rankine-efficiency
        title: Efficiency from four enthalpies
        skill: 2
        variants:
          - {a: 192, b: 200, c: 3400, d: 2130}
          - {a: 192, b: 202, c: 3502, d: 2140}
          - {a: 341, b: 347, c: 3423, d: 2393}
        let:
          w: c - d - b + a
        prompt: |
          The diagram gives the enthalpy, in kJ/kg, between the devices of a simple steam plant. Its pump and turbine are adiabatic. What is its thermal efficiency?
        figures:
          - alt: The enthalpy is @{a} entering the pump, @{b} entering the boiler, @{c} entering the turbine and @{d} entering the condenser.
            diagram: |
              rect 0,4 3.6,5.4 "Boiler" red fill
              rect 6.4,4 10,5.4 "Turbine"
              rect 6.4,0 10,1.4 "Condenser" blue fill
              rect 0,0 3.6,1.4 "Pump"
              arrow 3.6,4.7 6.4,4.7 "@{c}" mid above
              arrow 8.2,4 8.2,1.4 "@{d}" mid right
              arrow 6.4,0.7 3.6,0.7 "@{a}" mid above
              arrow 1.8,1.4 1.8,4 "@{b}" mid left
        choice:
          show: '@{fix(100 * it, 1)}%'
          right: {value: w / (c - b)}
          wrong:
            - value: w / c
              why: That divides by the steam's whole enthalpy, but the water already had some on entering the boiler.
            - value: (d - a) / (c - b)
              why: That is the share of the heat rejected in the condenser.
            - value: (c - d + b - a) / (c - b)
              why: That adds the pump's work to the output, but the pump consumes it.
        verify: near((1 - answer) * (c - b), d - a)
        steps:
          - title: Find the net work
            text: |
              The turbine lowers the enthalpy by @{c - d} kJ/kg, and the pump raises it by @{b - a}.
              $$@{c - d} - @{b - a} = @{w}\ \text{kJ/kg}$$
          - title: Find the heat that is paid for
            text: |
              Only the boiler takes heat in.
              $$@{c} - @{b} = @{c - b}\ \text{kJ/kg}$$
          - title: Compare them
            text: |
              The other @{d - a} kJ/kg matches the drop across the condenser, as it should.
              $$\eta = \frac{@{w}}{@{c - b}} \approx @{fix(100 * w / (c - b), 1)}\%$$
        takeaway: A steam plant's efficiency is turbine work minus pump work, over the enthalpy rise in the boiler.
      - id: steam-flow-needed
        title: Steam flow for a given output
        skill: 2
        kind: chain
        variants:
          - {W: 100, c: 3400, d: 2130, n: 0.85, p: 10}
          - {W: 250, c: 3502, d: 2140, n: 0.9, p: 13}
          - {W: 60, c: 3403, d: 2077, n: 0.8, p: 15}
        let:
          T: n * (c - d)
        prompt: |
          A steam plant must deliver a net @{W} MW. Steam enters its turbine with $h = @{c}$ kJ/kg, and an isentropic expansion would end at @{d} kJ/kg. The turbine's isentropic efficiency is @{n}, and the pump actually uses @{p} kJ/kg. What steam flow is needed?
        number:
          answer: 1000 * W / (T - p)
          decimals: 1
          unit: kg/s
          slips:
            - value: 1000 * W / (c - d - p)
              why: That uses the work of an ideal turbine.
            - value: 1000 * W / T
              why: That sends all of the turbine's work out, leaving none for the pump.
        verify: 'h = d + (1 - n) * (c - d); near(answer * (c - 192 - p) - answer * (h - 192), 1000 * W)'
        steps:
          - title: Find the real turbine's work
            text: |
              It captures only part of the isentropic drop.
              $$@{n}(@{c} - @{d}) = @{T}\ \text{kJ/kg}$$
          - title: Pay for the pump
            text: |
              What remains is each kilogram's contribution to the output.
              $$@{T} - @{p} = @{T - p}\ \text{kJ/kg}$$
          - title: Count the kilograms needed each second
            text: |
              The output is @{commas(1000 * W)} kJ each second.
              $$\frac{@{commas(1000 * W)}}{@{T - p}} \approx @{fix(1000 * W / (T - p), 1)}\ \text{kg/s}$$
        takeaway: The steam flow is the net power over the actual net work of one kilogram.
      - id: rankine-from-tables
        title: A whole cycle from table data
        skill: 2
        kind: chain
        variants:
          - {P: 4, T: 450, h: 3331, s: 6.939}
          - {P: 10, T: 550, h: 3502, s: 6.759}
          - {P: 2, T: 350, h: 3138, s: 6.958}
        let:
          q: (s - 0.832) / 7.075
          D: 251 + 2358 * q
          p: 0.00102 * (1000 * P - 20)
          Q: h - 251 - p
          N: 100 * (h - D - p) / Q
        prompt: |
          In an ideal Rankine cycle, steam enters the turbine at @{P} MPa and @{T} °C, with $h = @{h}$ kJ/kg and $s = @{s}$ kJ/(kg·K). The condenser is at 20 kPa, where $v_f = 0.00102$ m³/kg and, in the same units as above:

          | Saturated | $h$ | $s$ |
          |---|---|---|
          | Liquid | 251 | 0.832 |
          | Vapor | 2609 | 7.907 |

          What is the thermal efficiency?
        number:
          answer: N
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * (h - 2609 - p) / Q
              why: That ends the expansion at saturated vapor. Constant entropy carries it well into the dome.
            - value: 100 * (h - D - p) / h
              why: That takes the heat input as the steam's whole enthalpy, in place of its rise in the boiler.
        verify: near(1 - answer / 100, 333.25 * (s - 0.832) / (h - 251 - 1.02 * P), 0.001)
        steps:
          - title: Fix the turbine's exit by its entropy
            text: |
              The expansion is isentropic, and ends inside the dome.
              $$x_4 = \frac{@{s} - 0.832}{7.907 - 0.832} \approx @{fix(q, 4)}$$
              $$h_4 = 251 + @{fix(q, 4)} \times 2358 \approx @{fix(D, 1)}$$
          - title: Find the two works
            text: |
              The turbine's is its enthalpy drop, and the pump's is $v\,\Delta P$. In kJ/kg,
              $$w_T = @{h} - @{fix(D, 1)} = @{fix(h - D, 1)}$$
              $$w_P = 0.00102 \times @{1000 * P - 20} \approx @{fix(p, 1)}$$
          - title: Find the boiler's heat
            text: |
              The pump's work has lifted the saturated liquid from 251 to @{fix(251 + p, 1)} kJ/kg.
              $$@{h} - @{fix(251 + p, 1)} = @{fix(Q, 1)}\ \text{kJ/kg}$$
          - title: Form the efficiency
            text: |
              The pump takes back under 1% of the turbine's work.
              $$\frac{@{fix(h - D, 1)} - @{fix(p, 1)}}{@{fix(Q, 1)}} \approx @{fix(N, 1)}\%$$
        takeaway: The turbine's inlet state and the condenser's pressure are enough to fix an ideal Rankine cycle.
  - id: better-steam-plants
    title: Better Steam Plants
    cards:
      - title: Add heat hotter, reject it colder
        text: |
          Efficiency rises with the mean temperature at which heat enters, and as the condensing temperature falls. But droplets erode turbine blades, so the exhaust must stay fairly dry.

          A **lower condenser pressure** cools the rejection, and a **higher boiler pressure** makes the boiling hotter. At a fixed turbine inlet temperature, both make the exhaust wetter. More **superheat** raises the steam's entropy, so it both helps and dries.

          **Reheat** sends partly expanded steam back to the boiler before a second turbine. Count both works, and both heat inputs.
      - title: Warm the feedwater with bled steam
        text: |
          Heating cold water in the boiler drags down the mean temperature. An **open feedwater heater** avoids that by mixing the water with a fraction $y$ of the boiler's flow, bled from the turbine. The mixture leaves as saturated liquid:
          $$y\,h_\text{bled} + (1 - y)h_\text{water} = h_f$$
          With 2700, 200 and 700 kJ/kg, in that order, $y$ is 0.2.

          Only the share $1 - y$ passes through the rest of the turbine and the condenser. Each kilogram from the boiler gives less work, but needs so much less heat that efficiency rises.
    problems:
      - id: change-one-setting
        title: Changing one setting of a steam plant
        skill: 3
        variants:
          - {change: 'the boiler pressure is raised from 4 to 8 MPa', key: upwet, heat: 'The water now boils at a higher temperature, so on average heat enters hotter', wet: 'At the same temperature, steam at a higher pressure has less entropy, so the expansion line moves left'}
          - {change: 'the turbine inlet temperature is raised from 450 to 550 °C', key: updry, heat: 'The extra heat enters above all of the rest, so on average heat enters hotter', wet: 'Hotter steam at the same pressure has more entropy, so the expansion line moves right'}
          - {change: 'the condenser pressure rises from 10 to 30 kPa', key: downdry, heat: 'The steam now condenses at a higher temperature, so heat leaves hotter', wet: 'The expansion follows the same line but stops sooner, nearer the vapor edge of the dome'}
        prompt: |
          In this ideal Rankine cycle, @{change}. Of the two pressures and the turbine inlet temperature, the other two stay fixed. What happens to the efficiency and to the turbine's exhaust?
        figures:
          - alt: On temperature and entropy axes, superheated steam at 3 expands straight down to state 4, inside the dome.
            plot: |
              x 0..9.5 "s" bare
              y 0..500 "T" bare
              axes nogrid height=150
              curve 0.3,20 1.31,100 2.33,200 3.26,300 4.41,374 5.71,300 6.43,200 7.35,100 8.67,20 gray thin
              line 0.65,46 0.65,85 2.8,250 6.07,250 6.58,350 6.94,450 6.94,46 0.65,46 blue
              point 6.94,450 "3" right
              point 6.94,46 "4" above-left
        choice:
          pick: key
          options:
            - id: upwet
              text: More efficient, with a wetter exhaust
              why: That follows from a higher boiler pressure or a lower condenser pressure, which carry state 4 deeper into the dome.
            - id: updry
              text: More efficient, with a drier exhaust
              why: Getting both needs steam that is heated hotter and gains entropy, which a change of pressure alone does not give.
            - id: downdry
              text: Less efficient, with a drier exhaust
              why: Efficiency falls only if heat enters colder or leaves hotter. This change makes it enter hotter.
            - id: downwet
              text: Less efficient, with a wetter exhaust
              why: That follows from less superheat, which lowers both the steam's temperature and its entropy.
        steps:
          - title: Ask at what temperatures the heat now enters and leaves
            text: |
              @{heat}. The efficiency therefore @{key == "downdry" ? "falls" : "rises"}.
          - title: Redraw the expansion
            text: |
              @{wet}.
          - title: Read the new exhaust state
            text: |
              State 4 now lies a @{key == "upwet" ? "smaller" : "larger"} fraction of the way across the dome, so the exhaust is @{key == "upwet" ? "wetter" : "drier"}.
        takeaway: Judge efficiency by the mean temperatures of heat transfer, and moisture by where the expansion line ends.
      - id: bleed-fraction
        title: Steam for an open heater
        skill: 4
        variants:
          - {s: 2843, w: 193, f: 763}
          - {s: 2756, w: 252, f: 670}
          - {s: 3018, w: 228, f: 909}
        prompt: |
          Bled steam and pumped condensate mix in this insulated open feedwater heater, which supplies all of the boiler's water. What fraction of the boiler's flow must be bled from the turbine?
        figures:
          - alt: Bled steam at @{s} kJ/kg and condensate at @{w} kJ/kg enter a heater. Saturated liquid leaves at @{f} kJ/kg.
            diagram: |
              rect 0,0 3,2 "Heater" blue fill
              arrow 1.5,3.6 1.5,2 orange
              text 1.5,3.7 "Bled steam" "@{s} kJ/kg" above
              arrow -1.2,1 0,1 blue
              text -1.3,1 "Water" "@{w} kJ/kg" left
              arrow 3,1 4.2,1
              text 4.3,1 "Sat. liquid" "@{f} kJ/kg" right
        number:
          answer: (f - w) / (s - w)
          decimals: 3
          slips:
            - value: (f - w) / (s - f)
              why: That is the steam for each kilogram of condensate. The boiler's flow includes the bled steam too.
            - value: (s - f) / (s - w)
              why: That is the fraction that goes on to the condenser.
        verify: near(answer * (s - f), (1 - answer) * (f - w))
        steps:
          - title: Follow one kilogram leaving for the boiler
            text: |
              It is made of $y$ kilograms of bled steam and $1 - y$ of condensate.
          - title: Balance the enthalpy
            text: |
              The heater exchanges no heat or work with the outside.
              $$@{s}y + @{w}(1 - y) = @{f}$$
          - title: Collect the terms in the fraction
            text: |
              A small share is enough, since the steam gives up its latent heat.
              $$y = \frac{@{f} - @{w}}{@{s} - @{w}} \approx @{fix((f - w) / (s - w), 3)}$$
        takeaway: The bled fraction is the feedwater's enthalpy rise over the gap between the two inlets.
      - id: reheat-efficiency
        title: Efficiency with reheat
        skill: 3
        kind: chain
        variants:
          - {b: 200, c: 3400, d: 3000, f: 3468, g: 2356}
          - {b: 202, c: 3502, d: 3018, f: 3579, g: 2400}
          - {b: 204, c: 3403, d: 3004, f: 3502, g: 2311}
        let:
          w: c - d + f - g - b + 192
          q: c - b + f - d
        prompt: |
          An ideal reheat cycle has these enthalpies. What is its thermal efficiency?

          | Leaving the | $h$ (kJ/kg) |
          |---|---|
          | Condenser | 192 |
          | Pump | @{b} |
          | Boiler | @{c} |
          | First turbine | @{d} |
          | Reheater | @{f} |
          | Second turbine | @{g} |
        choice:
          show: '@{fix(100 * it, 1)}%'
          right: {value: w / q}
          wrong:
            - value: w / (c - b)
              why: That treats the reheater's heat as free.
            - value: (c - g - b + 192) / q
              why: That takes one drop from the first inlet to the last exit, and misses the enthalpy restored between the turbines.
            - value: (f - g - b + 192) / q
              why: That leaves out the first turbine's work.
        verify: near((1 - answer) * (c - b + f - d), g - 192)
        steps:
          - title: Collect every transfer of work
            text: |
              Each turbine has its own enthalpy drop, and the pump takes a little back.
              $$@{c - d} + @{f - g} - @{b - 192} = @{w}\ \text{kJ/kg}$$
          - title: Collect every input of heat
            text: |
              Fuel pays for the enthalpy rises in both the boiler and the reheater.
              $$@{c - b} + @{f - d} = @{q}\ \text{kJ/kg}$$
          - title: Compare the totals
            text: |
              They differ by the @{g - 192} kJ/kg rejected in the condenser.
              $$\eta = \frac{@{w}}{@{q}} \approx @{fix(100 * w / q, 1)}\%$$
        takeaway: Reheat adds a term to the heat input as well as to the work.
      - id: reheat-for-dryness
        title: Enough reheat to protect the blades
        skill: 3
        kind: chain
        variants:
          - {M: 12}
          - {M: 13}
          - {M: 11}
        let:
          s: 8.149 - 0.075 * M
          f: (s - 7.129) / 0.305
        prompt: |
          Steam is reheated at 2 MPa, and then expands isentropically to 10 kPa, where $s_f = 0.649$ and $s_g = 8.149$ kJ/(kg·K). At most @{M}% of the exhaust's mass may be liquid. At 2 MPa, $s$ is 7.129 at 400 °C and 7.434 at 500 °C. By linear interpolation, what is the lowest reheat temperature that will do?
        number:
          answer: 400 + 100 * f
          decimals: 0
          unit: °C
          slips:
            - value: 400 + 100 * ((1 - M / 100) * 8.149 - 7.129) / 0.305
              why: That counts only the vapor's entropy in the exhaust. The liquid has some too.
            - value: 500 - 100 * f
              why: That applies the fraction from the wrong end. Entropy rises with the temperature.
        verify: 'z = (7.129 * (500 - answer) + 7.434 * (answer - 400)) / 100; near((z - 0.649) / 7.5, 1 - M / 100)'
        steps:
          - title: Start from the state that has the limit
            text: |
              The wettest allowed exhaust has a quality of @{1 - M / 100}. Its entropy, in kJ/(kg·K), is
              $$0.649 + @{1 - M / 100} \times 7.500 = @{s}$$
          - title: Go back up through the turbine
            text: |
              The expansion is isentropic, so the reheated steam needs at least that entropy. Locate it between the two entries.
              $$\frac{@{s} - 7.129}{7.434 - 7.129} \approx @{fix(f, 3)}$$
          - title: Read off the temperature
            text: |
              Any hotter steam has more entropy, and ends drier. In °C,
              $$400 + @{fix(f, 3)} \times 100 \approx @{fix(400 + 100 * f, 0)}$$
        takeaway: A limit on exhaust moisture is a lower limit on the entropy entering the last turbine.
      - id: regenerative-efficiency
        title: Efficiency with a feedwater heater
        skill: 4
        kind: chain
        variants:
          - {c: 3400, s: 2843, d: 2130, f: 763}
          - {c: 3502, s: 2756, d: 2140, f: 670}
          - {c: 3403, s: 2765, d: 2077, f: 763}
        let:
          Y: (f - 192) / (s - 192)
          w: c - s + (1 - Y) * (s - d)
        prompt: |
          A steam plant bleeds its adiabatic turbine once, to an open feedwater heater. Neglecting the work of both pumps, what is its thermal efficiency?

          | State | $h$ (kJ/kg) |
          |---|---|
          | Turbine inlet | @{c} |
          | Bled steam | @{s} |
          | Turbine exhaust | @{d} |
          | Condenser exit | 192 |
          | Heater exit | @{f} |
        number:
          answer: 100 * w / (c - f)
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * (c - d) / (c - f)
              why: That sends all the steam through the whole turbine, but the bled part leaves early.
            - value: 100 * w / (c - 192)
              why: That has the boiler heat the water from the condenser's exit. It receives it from the heater.
            - value: 100 * (1 - Y) * (c - d) / (c - f)
              why: That gives the bled steam no work, though it does expand as far as the bleed point.
        verify: 'z = root(g(t) = t * (s - f) - (1 - t) * (f - 192), 0, 1); near(1 - answer / 100, (1 - z) * (d - 192) / (c - f))'
        steps:
          - title: Find how the flow divides
            text: |
              The heater's energy balance sets the bled fraction.
              $$y = \frac{@{f} - 192}{@{s} - 192} \approx @{fix(Y, 4)}$$
          - title: Weight each part of the expansion by its flow
            text: |
              All the steam drops @{c - s} kJ/kg to the bleed point. Only $1 - y$ drops the other @{s - d}.
              $$@{c - s} + @{fix(1 - Y, 4)} \times @{s - d} \approx @{fix(w, 1)}$$
          - title: Compare with the boiler's heat
            text: |
              The boiler starts from the heater's warm water.
              $$\eta = \frac{@{fix(w, 1)}}{@{c} - @{f}} \approx @{fix(100 * w / (c - f), 1)}\%$$
              With no heater, it would be @{fix(100 * (c - d) / (c - 192), 1)}%.
        takeaway: With bled steam, multiply each enthalpy change by the share of the flow that undergoes it.
  - id: vapor-compression
    title: Vapor-Compression Refrigeration
    cards:
      - title: Boil cold, condense warm
        text: |
          A refrigerant boils at a low pressure, colder than the space to be cooled. It condenses at a high pressure, warmer than the surroundings.

          In the ideal cycle, saturated vapor (1) is compressed isentropically into superheated vapor (2). The **condenser** turns that into saturated liquid (3). A throttling **valve** drops its pressure at constant enthalpy, leaving a cold mixture (4), whose liquid boils away in the **evaporator**.
        figures:
          - alt: On pressure and enthalpy axes, the cycle climbs from saturated vapor at 1 to 2, runs left to saturated liquid at 3, drops straight to 4 and runs right to 1.
            plot: |
              x 0..10 "h" bare
              y 0..10 "P" bare
              axes nogrid height=160
              curve 1,1 1.6,3 3,6.5 5.4,9.2 7.2,6.5 7,3 6.7,1 gray thin
              line 7,3 8.6,6.5 3,6.5 3,3 7,3 blue
              point 7,3 "1" below-right
              point 8.6,6.5 "2" right
              point 3,6.5 "3" above-left
              point 3,3 "4" below
      - title: Three enthalpies are enough
        text: |
          Since $h_4 = h_3$, each kilogram absorbs $h_1 - h_3$ in the evaporator. It takes the work $h_2 - h_1$, and releases $h_2 - h_3$ in the condenser. So
          $$\text{COP}_R = \frac{h_1 - h_3}{h_2 - h_1}$$
          With 240, 280 and 100 kJ/kg at states 1, 2 and 3, that is $140/40 = 3.5$. A heat pump counts the condenser's heat instead.

          The **cooling capacity** is the mass flow times the heat absorbed. A real compressor needs the isentropic work divided by its efficiency, which raises $h_2$.
    problems:
      - id: refrigerant-journey
        title: One trip around the loop
        skill: 5
        prompt: |
          Refrigerant is about to enter the compressor of an ideal vapor-compression cycle. Order what happens to it over one trip around the loop.
        order:
          - text: It warms at constant entropy
            why: The compressor's work makes it hotter than the surroundings.
          - text: It cools as a vapor at constant pressure
            why: It leaves the compressor superheated, and must reach saturation before it can condense.
          - text: It gives off heat at constant temperature
            why: Once saturated, it condenses at the high pressure.
          - text: It cools at constant enthalpy
            why: The valve receives the condensed liquid, and part of it flashes.
          - text: It takes in heat at constant temperature
            why: Only after the valve is it colder than the space to be cooled.
        steps:
          - title: List the devices in the direction of flow
            text: |
              The refrigerant meets the compressor, the condenser, the valve and the evaporator.
          - title: Follow the high-pressure side
            text: |
              Isentropic compression ends outside the dome. So the condenser first removes the superheat, and then the latent heat.
          - title: Follow the low-pressure side
            text: |
              Throttling keeps the enthalpy, but drops the temperature to the low boiling point. The remaining liquid then boils there.
        takeaway: The compressor and the valve move the boiling point, so that heat can flow downhill in both exchangers.
      - id: cop-from-ph
        title: Performance from a pressure-enthalpy sketch
        skill: 6
        variants:
          - {a: 239, b: 275, c: 96}
          - {a: 245, b: 276, c: 102}
          - {a: 252, b: 279, c: 118}
        prompt: |
          The sketch, which is not to scale, shows a refrigerator's ideal vapor-compression cycle. Three corners are marked with their enthalpies in kJ/kg. What is its coefficient of performance?
        figures:
          - alt: The enthalpy is @{a} for saturated vapor at the low pressure, @{b} for superheated vapor at the high pressure, and @{c} for saturated liquid at the high pressure.
            plot: |
              x 0..10 "h" bare
              y 0..10 "P" bare
              axes nogrid height=160
              curve 1,1 1.6,3 3,6.5 5.4,9.2 7.2,6.5 7,3 6.7,1 gray thin
              line 7,3 8.6,6.5 3,6.5 3,3 7,3 blue
              point 7,3 "@{a}" below-right
              point 8.6,6.5 "@{b}" above
              point 3,6.5 "@{c}" above-left
        choice:
          show: '@{fix(it, 2)}'
          right: {value: (a - c) / (b - a)}
          wrong:
            - value: (b - c) / (b - a)
              why: That counts the condenser's heat, as for a heat pump.
            - value: (a - c) / (b - c)
              why: That divides the heat absorbed by the heat rejected, in place of the work.
            - value: (b - a) / (a - c)
              why: That is the work for each unit of cooling, the reciprocal of the COP.
        verify: near((answer + 1) * (b - a), b - c)
        steps:
          - title: Fill in the unmarked corner
            text: |
              The valve's leg is vertical, so the evaporator's inlet also has @{c} kJ/kg.
          - title: Read the benefit and the cost as widths
            text: |
              The bottom leg is the evaporator, and the slanting leg is the compressor.
              $$q_L = @{a} - @{c} = @{a - c}\ \text{kJ/kg}$$
              $$w = @{b} - @{a} = @{b - a}\ \text{kJ/kg}$$
          - title: Take their ratio
            text: |
              The same flow passes through both, so it cancels.
              $$\text{COP}_R = \frac{@{a - c}}{@{b - a}} \approx @{fix((a - c) / (b - a), 2)}$$
        takeaway: On a pressure-enthalpy diagram, each device's heat or work is the width of its leg.
      - id: choose-the-pressures
        title: Choosing the two pressures
        skill: 5
        kind: chain
        variants:
          - {c: 0, h: 21, d: 10, L: 200, H: 800, l: 320, k: 500}
          - {c: -9, h: 29, d: 10, L: 140, H: 1000, l: 200, k: 800}
          - {c: 10, h: 38, d: 8, L: 320, H: 1200, l: 500, k: 1000}
        prompt: |
          An R-134a system cools a space at @{c} °C, and rejects heat to air at @{h} °C. Boiling and condensing each need a temperature difference of at least @{d} K to drive the heat. Which evaporator and condenser pressures, in that order, will work?

          | $P$ (kPa) | $T_\text{sat}$ (°C) |
          |---|---|
          | 140 | −19 |
          | 200 | −10 |
          | 320 | 2 |
          | 500 | 16 |
          | 800 | 31 |
          | 1000 | 39 |
          | 1200 | 46 |
        choice:
          show: '@{it[1]} and @{it[2]} kPa'
          right: {value: '[L, H]'}
          wrong:
            - value: '[l, H]'
              why: That boils the refrigerant too warm. It must be at least @{d} K colder than the space.
            - value: '[L, k]'
              why: That condenses the refrigerant too cool. It must be at least @{d} K warmer than the air.
            - value: '[l, k]'
              why: That boils too warm and condenses too cool, so neither exchanger has the difference that it needs.
        verify: 'T(p) = 2675 / (15.466 - log(p)) - 273.15; T(answer[1]) < c - d + 1 and T(answer[2]) > h + d - 1'
        steps:
          - title: Decide which way heat must flow in each exchanger
            text: |
              It must pass from the space into the refrigerant, and from the refrigerant into the air. So the cycle has to reach beyond both of their temperatures.
          - title: Set the evaporator
            text: |
              It must boil at $@{c} - @{d} = @{c - d}$ °C or colder, which means @{L} kPa or less.
          - title: Set the condenser
            text: |
              It must condense at $@{h} + @{d} = @{h + d}$ °C or warmer, which means @{H} kPa or more.
        takeaway: A refrigerator's pressures are set by the saturation temperatures that its two heat exchangers need.
      - id: capacity-from-intake
        title: Capacity from the compressor's intake
        skill: 6
        kind: chain
        variants:
          - {F: 0.6, v: 0.0999, g: 245, f: 38, c: 102}
          - {F: 0.9, v: 0.1402, g: 239, f: 27, c: 96}
          - {F: 0.3, v: 0.0636, g: 252, f: 55, c: 118}
        let:
          m: F / 60 / v
        prompt: |
          A refrigerator's compressor draws in @{F} m³/min of saturated vapor. At the evaporator's pressure, $v_g = @{v}$ m³/kg, $h_f = @{f}$ kJ/kg and $h_g = @{g}$ kJ/kg. Liquid reaches the throttling valve with $h = @{c}$ kJ/kg. What is the cooling capacity?
        number:
          answer: m * (g - c)
          decimals: 1
          unit: kW
          slips:
            - value: m * (g - f)
              why: That uses the whole latent heat, but part of the refrigerant has already flashed to vapor in the valve.
            - value: 60 * m * (g - c)
              why: That is in kilojoules per minute.
        verify: 'q = (c - f) / (g - f); near(answer / ((1 - q) * (g - f)) * v * 60, F)'
        steps:
          - title: Find the mass in circulation each second
            text: |
              The intake is vapor at the evaporator's pressure.
              $$\frac{@{F}}{60 \times @{v}} \approx @{fix(m, 4)}\ \text{kg/s}$$
          - title: Find what each kilogram absorbs
            text: |
              It enters the evaporator with the enthalpy that it had before the valve, not with $h_f$.
              $$@{g} - @{c} = @{g - c}\ \text{kJ/kg}$$
          - title: Combine the flow and the heat
            text: |
              This is the rate at which heat leaves the cold space.
              $$@{fix(m, 4)} \times @{g - c} \approx @{fix(m * (g - c), 1)}\ \text{kW}$$
        takeaway: Vapor that flashes in the valve does no cooling, so each kilogram absorbs less than its latent heat.
      - id: real-heat-pump
        title: A heat pump with a real compressor
        skill: 6
        kind: chain
        variants:
          - {Q: 12, a: 247, s: 277, c: 107, n: 0.75}
          - {Q: 9, a: 252, s: 279, c: 118, n: 0.72}
          - {Q: 15, a: 239, s: 275, c: 96, n: 0.8}
        let:
          w: (s - a) / n
          q: a + w - c
        prompt: |
          A heat pump must deliver @{Q} kW to a house. Refrigerant enters its adiabatic compressor with $h = @{a}$ kJ/kg, and an isentropic compression would end at @{s} kJ/kg. The compressor's isentropic efficiency is @{n}. Liquid leaves the condenser with $h = @{c}$ kJ/kg. What power does the compressor need?
        number:
          answer: Q * w / q
          decimals: 2
          unit: kW
          slips:
            - value: Q * w / (s - c)
              why: That feeds the condenser from the isentropic exit. The compressor's extra work also reaches the house.
            - value: Q * w / (a - c)
              why: That treats @{Q} kW as the heat absorbed in the evaporator.
            - value: Q * (s - a) / (s - c)
              why: That is the power for an ideal compressor.
        verify: 'm = (Q - answer) / (a - c); near(m * (s - a) / answer, n)'
        steps:
          - title: Find the real work for each kilogram
            text: |
              It exceeds the isentropic rise in enthalpy.
              $$\frac{@{s} - @{a}}{@{n}} = @{w}\ \text{kJ/kg}$$
          - title: Find what each kilogram gives to the house
            text: |
              All of that work stays in the refrigerant, which enters the condenser at @{a + w} kJ/kg.
              $$@{a + w} - @{c} = @{q}\ \text{kJ/kg}$$
          - title: Scale to the heating load
            text: |
              The flow must be $@{Q}/@{q}$ kg/s, and each kilogram takes the real work.
              $$\frac{@{Q}}{@{q}} \times @{w} \approx @{fix(Q * w / q, 2)}\ \text{kW}$$
        takeaway: A compressor's losses raise both its work and the heat that the condenser releases.
