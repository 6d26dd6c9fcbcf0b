skills:
  - Tell endothermic from exothermic by observations and energy diagrams
  - Find heat and final temperature in calorimetry
  - Find the energy of warming and of phase changes
  - Scale an enthalpy change to the amount that reacts
  - Estimate an enthalpy change from bond enthalpies
  - Use Hess's law and enthalpies of formation
lessons:
  - id: heat-and-calorimetry
    title: Heat and Calorimetry
    cards:
      - title: Which way the energy flows
        text: |
          An **exothermic** process releases energy to its surroundings, and its $\Delta H$ is negative. An **endothermic** one absorbs energy, and its $\Delta H$ is positive. A thermometer in a solution reads the surroundings, so a rise means an exothermic process.

          Pulling particles apart always takes energy, and letting them attract always releases it. The sign of $\Delta H$ shows which effect is larger. On an energy diagram, an exothermic process ends lower than it began.
      - title: Heat from a temperature change
        text: |
          The heat absorbed by a mass $m$ with **specific heat** $c$ is
          $$q = mc\,\Delta T$$
          For water, $c$ is 4.18 J/(g·°C), so warming 50.0 g by 2.00 °C takes
          $$(50.0)(4.18)(2.00) = 418\ \text{J}$$
          For a solution, use its whole mass, solute included. The same heat changes the temperature more when $mc$ is smaller.
      - title: Heat lost equals heat gained
        text: |
          Objects in contact trade energy through collisions until they share one temperature. In an insulated cup, what the hot object loses, the cold one gains.

          Mix 100 g of water at 80 °C with 300 g at 20 °C. The specific heats cancel, which leaves
          $$100(80 - T) = 300(T - 20)$$
          So $T = 35$ °C, nearer the sample with the larger $mc$. Any heat that escapes the cup goes uncounted.
    problems:
      - id: sign-from-observation
        title: Four changes and their energy
        skill: 1
        prompt: |
          Match each observation to the description of the process behind it.
        match:
          - left: Alcohol drying on skin feels cold
            right: Endothermic and physical
            why: Whole molecules take energy from the skin to escape from one another.
          - left: Steam condensing on a lid warms it
            right: Exothermic and physical
            why: Water molecules release energy as they form hydrogen bonds.
          - left: Iron powder rusting in a pouch gets hot
            right: Exothermic and chemical
            why: A new substance forms, and the pouch receives the energy released.
          - left: Baking soda fizzing in citric acid cools it
            right: Endothermic and chemical
            why: Carbon dioxide forms, and the reaction draws energy from the solution.
        steps:
          - title: Treat whatever changes temperature as the surroundings
            text: |
              The skin and the acid solution cool, so they gave energy to the process. The lid and the pouch warm, so they received it.
          - title: Name the direction from the process's side
            text: |
              Evaporating and fizzing absorbed energy and are endothermic. Condensing and rusting released it and are exothermic.
          - title: Ask whether a new substance formed
            text: |
              Rust and CO₂ are new, so those changes are chemical. The alcohol and the steam only changed phase.
        takeaway: Surroundings that cool reveal an endothermic process, whether it is physical or chemical.
      - id: specific-heat-of-metal
        title: Specific heat from a calorimeter
        skill: 2
        variants:
          - {m: 50.0, Th: 99.0, w: 80.0, T0: 21.0, T: 30.2}
          - {m: 75.0, Th: 100.0, w: 60.0, T0: 22.0, T: 30.0}
          - {m: 120.0, Th: 98.0, w: 100.0, T0: 20.0, T: 24.9}
        let:
          q: w * 4.18 * (T - T0)
        prompt: |
          A @{m} g piece of metal at @{Th} °C is placed in @{w} g of water at @{T0} °C in an insulated cup. Both end at @{T} °C. What is the specific heat of the metal? That of water is 4.18 J/(g·°C).
        number:
          answer: q / (m * (Th - T))
          decimals: 2
          unit: J/(g·°C)
          slips:
            - value: q / (m * (T - T0))
              why: That gives the metal the water's temperature change. They share a final temperature, not a change.
            - value: m * 4.18 * (T - T0) / (w * (Th - T))
              why: That swaps the two masses. The 4.18 belongs with the mass of the water.
        verify: near((m * answer * Th + w * 4.18 * T0) / (m * answer + w * 4.18), T)
        steps:
          - title: Start with the substance whose specific heat is known
            text: |
              The water warms by $@{T} - @{T0} = @{fix(T - T0, 1)}$ °C, so it gains
              $$(@{w})(4.18)(@{fix(T - T0, 1)}) \approx @{fix(q, 0)}\ \text{J}$$
          - title: Describe the same transfer from the metal's side
            text: |
              The cup is insulated, so the metal lost those @{fix(q, 0)} J. It cooled by $@{Th} - @{T} = @{fix(Th - T, 1)}$ °C.
          - title: Find the heat per gram per degree
            text: |
              Rearrange $q = mc\,\Delta T$ for the metal. In J/(g·°C),
              $$c = \frac{@{fix(q, 0)}}{(@{m})(@{fix(Th - T, 1)})} \approx @{fix(q / (m * (Th - T)), 2)}$$
        takeaway: The two objects share the amount of heat, but each has its own mass and temperature change.
      - id: dissolving-energy-diagram
        title: An energy diagram for dissolving
        skill: 1
        kind: chain
        prompt: |
          The diagram splits the dissolving of a salt into two imagined stages. What happens to the temperature when the salt dissolves in water in an insulated cup, and why?
        figures:
          - alt: An enthalpy diagram. A long arrow rises from the solid salt and water to separated ions. A shorter arrow falls from there to the solution, which lies above the starting level.
            diagram: |
              height 170
              arrow 0,-0.5 0,5 "Enthalpy" gray tip
              line 0.8,0 4.2,0 thick
              text 2.5,-0.5 "solid + water"
              line 1.5,4.3 8,4.3 thick
              text 4.9,4.8 "separated ions + water"
              line 5.3,1.3 8.7,1.3 thick
              text 7,0.8 "solution"
              arrow 2.5,0 2.5,4.3 orange
              arrow 7,4.3 7,1.3 blue
        choice:
          right: It falls, as separating the ions takes more energy than hydration releases
          wrong:
            - text: It rises, as the solution holds more enthalpy than the solid and water did
              why: That extra enthalpy is potential energy, and it is taken from the motion of the molecules.
            - text: It falls, as hydrating the ions takes more energy than separation releases
              why: That reverses both stages. Separating opposite charges absorbs energy, and attracting water releases it.
            - text: It rises, as separating the ions releases more energy than hydration takes
              why: Breaking up a lattice never releases energy. Its arrow points up.
        steps:
          - title: Interpret each arrow
            text: |
              The upward arrow is the energy absorbed in pulling the ions apart. The downward arrow is the energy released as water molecules surround them, which is hydration.
          - title: Compare the start with the end
            text: |
              The fall is shorter than the climb, so the solution lies above the starting level. Dissolving this salt is endothermic.
          - title: Find the source of the missing energy
            text: |
              No heat enters the cup. The energy comes from the kinetic energy of the particles in it, so the temperature falls.
        takeaway: A salt cools its solution when its lattice costs more to break than hydration pays back.
      - id: two-blocks-final-temperature
        title: Two metals brought into contact
        skill: 2
        kind: chain
        variants:
          - {A: copper, ca: 0.385, ma: 200, Ta: 90, B: aluminum, cb: 0.900, mb: 120, Tb: 20}
          - {A: aluminum, ca: 0.900, ma: 100, Ta: 80, B: silver, cb: 0.235, mb: 200, Tb: 10}
          - {A: lead, ca: 0.130, ma: 300, Ta: 100, B: iron, cb: 0.450, mb: 200, Tb: 15}
        let:
          a: ma * ca
          b: mb * cb
          T: (a * Ta + b * Tb) / (a + b)
        prompt: |
          Two metal blocks are placed in contact inside an insulated box. What is their final temperature?

          | Property | @{A} | @{B} |
          |---|---|---|
          | Mass (g) | @{ma} | @{mb} |
          | $c$ in J/(g·°C) | @{ca} | @{cb} |
          | Start (°C) | @{Ta} | @{Tb} |
        choice:
          show: '@{fix(it, 0)} °C'
          right: {value: T}
          wrong:
            - value: (Ta + Tb) / 2
              why: The blocks exchange equal amounts of heat, but that does not give them equal changes in temperature.
            - value: (ma * Ta + mb * Tb) / (ma + mb)
              why: That weights by mass alone, as if both blocks were the same metal.
            - value: (ca * Ta + cb * Tb) / (ca + cb)
              why: That weights by specific heat alone, as if the masses were equal.
        verify: 'y = ode(f(t, y) = [(y[2] - y[1]) / (ma * ca), (y[1] - y[2]) / (mb * cb)], 0, [Ta, Tb], 800); near(y[1], answer, 0.0001)'
        steps:
          - title: Find the heat that moves each block by one degree
            text: |
              That is $mc$. It is $@{ma} \times @{ca} = @{a}$ J/°C for the @{A} and $@{mb} \times @{cb} = @{b}$ J/°C for the @{B}.
          - title: Set the heat lost equal to the heat gained
            text: |
              Both blocks end at the same temperature, $T$.
              $$@{a}(@{Ta} - T) = @{b}(T - @{Tb})$$
          - title: Collect the terms and solve
            text: |
              Expand both sides and move the terms in $T$ to the right.
              $$@{a * Ta} + @{b * Tb} = @{a + b}T$$
              $$T = \frac{@{a * Ta + b * Tb}}{@{a + b}} \approx @{fix(T, 0)}$$
          - title: Check which block changed less
            text: |
              At @{fix(T, 0)} °C, the result is nearer the starting temperature of the @{a > b ? A : B}. That block has the larger $mc$, although it has less mass.
        takeaway: The final temperature lies nearer the object with the larger product of mass and specific heat.
      - id: calorimeter-error
        title: A specific heat that came out wrong
        skill: 2
        kind: chain
        prompt: |
          A student heats a zinc cylinder in boiling water, moves it to a cup of cool water, and records the highest temperature reached. The calculated specific heat of zinc is 0.46 J/(g·°C), but the accepted value is 0.39 J/(g·°C). Which of these could explain the difference?
        choice:
          right: Drops of boiling water were carried over with the zinc
          wrong:
            - text: The zinc cooled in the air on its way over to the cup
              why: The water would then warm less than it should, giving a value that is too low.
            - text: The cup lost heat to the room before the final reading
              why: Lost heat is never counted, so the zinc would seem to have supplied less and the value would be too low.
            - text: The cup held more water than the student wrote down
              why: The extra water would absorb heat that the calculation leaves out, giving a value that is too low.
        steps:
          - title: Write the calculation that the student makes
            text: |
              All of the heat gained by the water (w) is credited to the zinc.
              $$c_\text{Zn} = \frac{m_\text{w} c_\text{w} \Delta T_\text{w}}{m_\text{Zn} |\Delta T_\text{Zn}|}$$
          - title: Decide what would make the result too high
            text: |
              The water's rise in temperature is in the numerator. A high result follows if the water warmed **more** than the zinc alone could have made it.
          - title: Look for an uncounted source of heat
            text: |
              Hot water clinging to the cylinder brings extra energy into the cup. A cooled cylinder, a leaky cup and extra cool water would each make the rise smaller.
        takeaway: Uncounted heat entering a calorimeter raises the result, and heat escaping lowers it.
      - id: scaled-neutralization
        title: Repeating a neutralization with other amounts
        skill: 4
        kind: chain
        variants:
          - {Va: 125, Vb: 75, c: 2.0}
          - {Va: 100, Vb: 200, c: 1.0}
          - {Va: 150, Vb: 100, c: 2.0}
        let:
          n: c * min(Va, Vb)
          V: Va + Vb
        prompt: |
          Mixing 50 mL of 1.0 M HCl with 50 mL of 1.0 M NaOH in an insulated cup raises the temperature by 6.6 °C. What rise is expected on mixing @{Va} mL of @{c} M HCl with @{Vb} mL of @{c} M NaOH? All the solutions have the same starting temperature, density and specific heat.
        choice:
          show: '@{fix(it, 1)} °C'
          right: {value: 6.6 * (n / 50) / (V / 100)}
          wrong:
            - value: 6.6 * n / 50
              why: That scales up the heat but forgets that there is also more solution to warm.
            - value: 6.6 * (c * max(Va, Vb) / 50) / (V / 100)
              why: That uses the moles of the reactant in excess. Only the part that is neutralized releases heat.
            - value: 6.6 * c
              why: The rise follows concentration alone only when the volumes match. Here the excess solution absorbs heat without releasing any.
        verify: near((Va + Vb) * 4.18 * answer / min(Va * c, Vb * c), 100 * 4.18 * 6.6 / 50)
        steps:
          - title: Compare the amounts that react
            text: |
              The original mixture neutralizes 50 mmol. The new one has @{Va * c} mmol of acid and @{Vb * c} mmol of base, so @{n} mmol reacts. It releases $@{n}/50 = @{n / 50}$ times the heat.
          - title: Compare the masses that are warmed
            text: |
              The heat spreads through all @{V} mL, excess included. That is $@{V}/100 = @{V / 100}$ times the original mass.
          - title: Combine the two factors
            text: |
              Since $\Delta T = q/(mc)$, the rise grows with the heat and shrinks with the mass. In °C,
              $$6.6 \times \frac{@{n / 50}}{@{V / 100}} \approx @{fix(6.6 * (n / 50) / (V / 100), 1)}$$
        takeaway: A temperature rise depends on the moles that react per gram of mixture.
  - id: phase-changes-and-amounts
    title: Energy by the Mole
    cards:
      - title: Phase changes happen at one temperature
        text: |
          While a pure substance melts or boils, added heat separates its particles and the temperature holds steady. The heat needed is $q = n\,\Delta H$, using the enthalpy of **fusion** or of **vaporization**. Freezing and condensing release the same amounts.

          Treat each stage separately. Melting 36.0 g of ice (2.00 mol, at 6.01 kJ/mol) takes 12.0 kJ. Warming that meltwater to 10 °C then takes $mc\,\Delta T = 1.5$ kJ more.
      - title: An enthalpy change belongs to its equation
        text: |
          The $\Delta H$ of a reaction is for the numbers of moles in its equation, called one **mole of reaction**.
          $$\ce{2H2 + O2 -> 2H2O(l)}$$
          Here $\Delta H = -572$ kJ/mol, for two moles of H₂. To scale it, divide the moles of the **limiting** reactant by its coefficient. Burning 0.500 mol of H₂ releases
          $$\frac{0.500}{2} \times 572 = 143\ \text{kJ}$$
      - title: From a thermometer to kJ per mole
        text: |
          In an insulated cup, the heat of a process is equal and opposite to the heat gained by the solution.
          $$\Delta H = -\frac{mc\,\Delta T}{n}$$
          Suppose that 0.0200 mol reacts and warms 100 g of solution by 5.00 °C. The solution gains 2,090 J, or 2.09 kJ, so $\Delta H$ is about $-105$ kJ/mol. Watch the units, since specific heats use joules and enthalpies use kilojoules.
    problems:
      - id: rank-heating-stages
        title: The costliest stage from ice to steam
        skill: 3
        prompt: |
          One mole of ice (18.0 g) at −40 °C is turned into steam at 100 °C. Order the stages by the heat that they absorb, **least** first.

          The specific heats of ice and liquid water are 2.1 and 4.2 J/(g·°C). The enthalpies of fusion and vaporization are 6.0 and 40.7 kJ/mol.
        order:
          - text: Warming the ice
            why: It takes only about 1.5 kJ.
          - text: Melting the ice
            why: Loosening the solid takes 6.0 kJ, four times as much as warming it did.
          - text: Warming the liquid
            why: A rise of 100 °C takes about 7.6 kJ, a little more than melting.
          - text: Boiling the liquid
            why: Separating the molecules completely takes 40.7 kJ, more than all the rest together.
        verify: 18 * 2.1 * 40 < 6000 and 6000 < 18 * 4.2 * 100 and 18 * 4.2 * 100 < 40700
        steps:
          - title: Work out the stages in which the temperature rises
            text: |
              Use $mc\,\Delta T$, with 40 °C for the ice and 100 °C for the liquid.
              $$(18.0)(2.1)(40) = 1512\ \text{J}$$
              $$(18.0)(4.2)(100) = 7560\ \text{J}$$
          - title: Work out the phase changes
            text: |
              There is exactly one mole, so melting takes 6.0 kJ and boiling takes 40.7 kJ.
          - title: Compare them in one unit
            text: |
              In kilojoules, the ice warms for 1.5, melts for 6.0, warms as a liquid for 7.6 and boils for 40.7.
        takeaway: Boiling costs far more than melting, because it overcomes nearly all of the attractions between molecules.
      - id: condense-and-cool
        title: Heat given up by a vapor
        skill: 3
        kind: chain
        variants:
          - {name: ethanol, m: 23.0, M: 46.0, bp: 78, H: 38.6, c: 2.44, T: 20}
          - {name: acetone, m: 87.0, M: 58.0, bp: 56, H: 29.1, c: 2.17, T: 16}
          - {name: methanol, m: 64.0, M: 32.0, bp: 65, H: 35.2, c: 2.53, T: 25}
        let:
          a: m / M * H
          b: m * c * (bp - T) / 1000
        prompt: |
          A @{m} g sample of @{name} vapor (@{M} g/mol) condenses at its boiling point of @{bp} °C, and the liquid cools to @{T} °C. How much heat is released in all? Give a positive value.

          The enthalpy of vaporization is @{H} kJ/mol, and the liquid's specific heat is @{c} J/(g·°C).
        number:
          answer: a + b
          decimals: 1
          unit: kJ
          slips:
            - value: a
              why: That is the condensation alone. The hot liquid gives up more heat as it cools.
            - value: H + b
              why: That condenses exactly one mole, but the sample is @{sig(m / M, 3)} mol.
            - value: a - b
              why: That gives the two stages opposite signs. Condensing and cooling both release heat.
        verify: near(T + (answer * 1000 / m - H * 1000 / M) / c, bp)
        steps:
          - title: Condense the vapor at constant temperature
            text: |
              Condensing releases what vaporizing absorbs. The enthalpy is per mole, so convert the mass.
              $$\frac{@{m}}{@{M}} \times @{H} = @{fix(a, 2)}\ \text{kJ}$$
          - title: Cool the liquid
            text: |
              The temperature falls by @{bp - T} °C, and specific heat is per gram.
              $$(@{m})(@{c})(@{bp - T}) \approx @{fix(1000 * b, 0)}\ \text{J}$$
          - title: Add the stages in kilojoules
            text: |
              Heat leaves the sample in both.
              $$@{fix(a, 2)} + @{fix(b, 2)} \approx @{fix(a + b, 1)}\ \text{kJ}$$
        takeaway: Use moles for a phase change and grams for a temperature change, then match the units before adding.
      - id: read-heating-curve
        title: What a heating curve reveals
        skill: 3
        kind: chain
        prompt: |
          A pure solid is heated at a constant rate until it has melted and the liquid has warmed. Which conclusion does the graph support?
        figures:
          - alt: The temperature rises from 20 °C to 60 °C in the first 2 minutes, holds at 60 °C until 6 minutes, and rises to 100 °C at 10 minutes.
            plot: |
              x 0..10 "Time (min)" step=2
              y 0..120 "Temperature (°C)" step=20
              axes height=150
              line 0,20 2,60 6,60 10,100
        choice:
          right: The liquid's specific heat is twice the solid's
          wrong:
            - text: The solid's specific heat is twice the liquid's
              why: A steeper line means that less heat is needed for each degree, which is a smaller specific heat.
            - text: The sample absorbs no energy from 2 to 6 min
              why: The heater is still running. Its energy goes into overcoming attractions as the solid melts.
            - text: The particles speed up steadily from 2 to 6 min
              why: The temperature is constant then, so the average kinetic energy is too. It is potential energy that rises.
        steps:
          - title: Identify the three stretches
            text: |
              The solid warms until 2 min, melts from 2 to 6 min, and then warms as a liquid. The heating is steady, so time measures the heat added.
          - title: Compare the heat for equal rises
            text: |
              The solid gains 40 °C in 2 min. The liquid needs 4 min for the same rise, and so $4/2 = 2$ times the heat.
          - title: Relate that to specific heat
            text: |
              In $c = q/(m\,\Delta T)$, the mass and the rise are the same for both phases. Twice the heat means twice the specific heat.
        takeaway: On a heating curve, the gentler slope belongs to the phase with the larger specific heat.
      - id: heat-with-limiting-reactant
        title: Heat from a sealed hand warmer
        skill: 4
        kind: chain
        variants:
          - {fe: 0.320, ox: 0.150}
          - {fe: 0.120, ox: 0.105}
          - {fe: 0.300, ox: 0.180}
        let:
          x: min(fe / 4, ox / 3)
          k: 'fe / 4 < ox / 3 ? 4 : 3'
          lim: 'fe / 4 < ox / 3 ? "Fe" : "O₂"'
        prompt: |
          $$\ce{4Fe(s) + 3O2(g) -> 2Fe2O3(s)}$$
          For the reaction as written, $\Delta H^\circ = -1650$ kJ/mol. How much heat is released when @{fe} mol of Fe and @{ox} mol of O₂ react as far as possible?
        choice:
          show: '@{sig(it, 3)} kJ'
          right: {value: 1650 * x}
          wrong:
            - value: 1650 * max(fe / 4, ox / 3)
              why: That uses up the reactant in excess, but the @{lim} runs out first.
            - value: 1650 * x * k
              why: That takes 1,650 kJ for each mole of @{lim}. It is the heat for @{k} mol.
            - value: 1650 * (fe / 4 + ox / 3)
              why: That finds a heat for each reactant and adds them. They take part in one reaction, whose heat counts once.
        verify: 'left = [fe, ox] - answer / 1650 * [4, 3]; abs(min(left)) < 1e-9'
        steps:
          - title: Find how much reaction each reactant could support
            text: |
              Divide each amount by its coefficient. Iron allows $@{fe}/4 = @{sig(fe / 4, 3)}$ mol of reaction, and oxygen allows $@{ox}/3 = @{sig(ox / 3, 3)}$ mol.
          - title: Take the one that runs out
            text: |
              The smaller figure belongs to @{lim}, so the reaction stops after @{sig(x, 3)} mol.
          - title: Scale the enthalpy change
            text: |
              Each mole of reaction releases 1,650 kJ.
              $$@{sig(x, 3)} \times 1650 = @{sig(1650 * x, 3)}\ \text{kJ}$$
        takeaway: Multiply ΔH by the moles of the limiting reactant divided by its coefficient.
      - id: enthalpy-of-solution
        title: Enthalpy of dissolving from a thermometer
        skill: 4
        kind: chain
        variants:
          - {salt: KNO₃, M: 101, m: 10.1, w: 90.0, T0: 23.0, T1: 14.7}
          - {salt: LiCl, M: 42.4, m: 6.36, w: 75.0, T0: 21.0, T1: 37.3}
          - {salt: KBr, M: 119, m: 11.9, w: 60.0, T0: 22.5, T1: 15.9}
        let:
          q: (m + w) * 4.18 * (T1 - T0) / 1000
          n: m / M
        prompt: |
          When @{m} g of @{salt} (@{M} g/mol) dissolves in @{w} g of water in an insulated cup, the temperature changes from @{T0} °C to @{T1} °C. What is the molar enthalpy of solution? Take the specific heat of the solution as 4.18 J/(g·°C).
        choice:
          show: '@{it > 0 ? "+" : "−"}@{sig(abs(it), 2)} kJ/mol'
          right: {value: -q / n}
          wrong:
            - value: q / n
              why: That has the sign of the solution's heat. The dissolving process has the opposite sign.
            - value: -q / n * w / (m + w)
              why: That uses the mass of the water alone. The dissolved salt changes temperature too.
            - value: q
              why: That is the solution's heat in kJ for this sample. Its sign must still be reversed, and it must be divided by the moles.
        verify: near(T0 - answer * 1000 * m / M / ((m + w) * 4.18), T1)
        steps:
          - title: Find the mass and temperature change of the solution
            text: |
              The solution weighs $@{w} + @{m} \approx @{fix(w + m, 1)}$ g. Its temperature changes by $@{T1} - @{T0} = @{fix(T1 - T0, 1)}$ °C.
          - title: Find the solution's heat
            text: |
              Keep the sign of $\Delta T$ in $mc\,\Delta T$, and divide by 1000 for kilojoules.
              $$\begin{aligned} q &= \frac{(@{fix(w + m, 1)})(4.18)(@{fix(T1 - T0, 1)})}{1000} \\ &\approx @{fix(q, 2)}\ \text{kJ} \end{aligned}$$
          - title: Switch to the dissolving salt's side
            text: |
              The solution @{q < 0 ? "cooled, so dissolving absorbed that energy and is endothermic" : "warmed, so dissolving released that energy and is exothermic"}. Its heat is $@{fix(-q, 2)}$ kJ.
          - title: Scale to one mole
            text: |
              The sample is $@{m}/@{M} = @{sig(n, 3)}$ mol.
              $$\Delta H = \frac{@{fix(-q, 2)}}{@{sig(n, 3)}} \approx @{sig(-q / n, 2)}\ \text{kJ/mol}$$
        takeaway: Reverse the sign of the solution's heat, then divide by the moles that dissolved.
      - id: ice-in-warm-water
        title: Cooling water with ice
        skill: 3
        kind: chain
        variants:
          - {m: 36.0, w: 200, T0: 40.0}
          - {m: 54.0, w: 250, T0: 35.0}
          - {m: 45.0, w: 150, T0: 60.0}
        let:
          melt: m / 18 * 6010
          have: w * 4.18 * T0
          T: (have - melt) / (4.18 * (m + w))
        prompt: |
          In an insulated cup, @{m} g of ice at 0 °C is added to @{w} g of water at @{T0} °C, and all of it melts. What is the final temperature?

          For water (18.0 g/mol), the enthalpy of fusion is 6.01 kJ/mol and the specific heat is 4.18 J/(g·°C).
        choice:
          show: '@{fix(it, 0)} °C'
          right: {value: T}
          wrong:
            - value: w * T0 / (m + w)
              why: That treats the ice as liquid water at 0 °C and leaves out the heat needed to melt it.
            - value: T0 - melt / (w * 4.18)
              why: That stops once the ice has melted. The meltwater is still at 0 °C and has to be warmed too.
            - value: T0 - T
              why: That is how far the warm water's temperature drops, not where it ends.
        verify: near(w * 4.18 * (T0 - answer), m * 6010 / 18 + m * 4.18 * answer)
        steps:
          - title: Find the heat that melting takes
            text: |
              The ice is $@{m}/18.0 = @{fix(m / 18, 2)}$ mol, and each mole takes 6,010 J.
              $$@{fix(m / 18, 2)} \times 6010 = @{commas(melt)}\ \text{J}$$
          - title: Find what the warm water could supply
            text: |
              The path does not matter, so imagine cooling it all the way to 0 °C.
              $$(@{w})(4.18)(@{T0}) = @{commas(have)}\ \text{J}$$
          - title: Pay for the melting
            text: |
              Everything is now liquid at 0 °C, with energy to spare.
              $$@{commas(have)} - @{commas(melt)} = @{commas(have - melt)}\ \text{J}$$
          - title: Let the rest warm all of the water
            text: |
              The meltwater and the original water together weigh @{m + w} g. In °C,
              $$T = \frac{@{commas(have - melt)}}{(@{m + w})(4.18)} \approx @{fix(T, 0)}$$
        takeaway: Ice absorbs heat twice, once to melt and again as its meltwater warms.
  - id: bonds-and-hess
    title: Bond Enthalpies and Hess's Law
    cards:
      - title: Bonds broken minus bonds formed
        text: |
          Breaking a bond absorbs its **bond enthalpy**, and forming it releases the same amount. For gases,
          $$\Delta H \approx \text{broken} - \text{formed}$$
          In H₂ + F₂ → 2 HF, one H–H bond (436 kJ/mol) and one F–F bond (155) break, and two H–F bonds (567 each) form.
          $$591 - 1134 = -543\ \text{kJ/mol}$$
          A double bond has its own value, which is not twice that of a single bond.
      - title: Hess's law
        text: |
          If equations add up to a target equation, their enthalpy changes add up too. Reversing an equation changes the sign of $\Delta H$, and multiplying it by a number multiplies $\Delta H$.

          Burning a mole of C to CO₂ gives $-394$ kJ, and burning a mole of CO gives $-283$ kJ. To go from C to CO, keep the first and reverse the second, so that CO₂ cancels.
          $$-394 + 283 = -111\ \text{kJ}$$
      - title: Enthalpies of formation
        text: |
          The **standard enthalpy of formation**, $\Delta H_f^\circ$, is for making one mole of a substance from its elements in their standard states. For those elements it is zero.

          A reaction's $\Delta H^\circ$ is the total for its products minus the total for its reactants, each value multiplied by its coefficient. For 2 SO₂ + O₂ → 2 SO₃, with values of $-297$ and $-396$ kJ/mol,
          $$2(-396) - 2(-297) = -198$$
          The state matters, since a vapor has more enthalpy than its liquid.
    problems:
      - id: why-hydrazine-releases-heat
        title: Where a fuel's energy comes from
        skill: 5
        prompt: |
          $$\ce{N2H4(g) -> N2(g) + 2H2(g)}$$
          This reaction is exothermic. Which statement about its bonds must be true?
        choice:
          right: The 3 bonds formed are stronger in total than the 5 broken
          wrong:
            - text: The 5 bonds broken are stronger in total than the 3 formed
              why: Breaking them would then cost more than forming the new bonds repays, making the reaction endothermic.
            - text: The 5 bonds release energy as they break, and the 3 absorb it
              why: Bonds do not hold energy that spills out. Breaking any bond absorbs energy.
            - text: The 3 bonds formed are weaker on average than the 5 broken
              why: Fewer bonds that were also weaker could never repay the cost of breaking the old ones.
        steps:
          - title: Count the bonds on each side
            text: |
              H₂N–NH₂ has one N–N bond and four N–H bonds. The products have one N≡N bond and two H–H bonds.
          - title: Give each stage its sign
            text: |
              Breaking the five absorbs energy. Forming the three releases energy.
          - title: Use the overall sign
            text: |
              Heat is given off, so the release is the larger. Three bonds can outweigh five here because the triple bond in N₂ is exceptionally strong.
        takeaway: A reaction is exothermic when its new bonds are stronger in total than its old ones.
      - id: addition-from-bond-enthalpies
        title: Adding a molecule across a double bond
        skill: 5
        variants:
          - {X: Cl, xx: 243, cx: 328}
          - {X: Br, xx: 193, cx: 276}
          - {X: F, xx: 155, cx: 485}
        let:
          broke: 614 + xx
          made: 348 + 2 * cx
        prompt: |
          Ethene, H₂C=CH₂, reacts with @{X}₂ in the gas phase to form @{X}CH₂–CH₂@{X}. Estimate $\Delta H$ for one mole of ethene, with its sign.

          | Bond | Enthalpy (kJ/mol) |
          |---|---|
          | C–H | 413 |
          | C–C | 348 |
          | C=C | 614 |
          | C–@{X} | @{cx} |
          | @{X}–@{X} | @{xx} |
        number:
          answer: broke - made
          unit: kJ/mol
          slips:
            - value: made - broke
              why: That takes products minus reactants. With bond enthalpies, it is the bonds broken that count as positive.
            - value: broke - 2 * cx
              why: That breaks the double bond but never forms the C–C single bond that replaces it.
            - value: broke - 348 - cx
              why: That forms only one C–@{X} bond. Each carbon gains one.
        verify: -(4 * 413 + 614 + xx) + answer == -(4 * 413 + 348 + 2 * cx)
        steps:
          - title: Total the bonds that break
            text: |
              The four C–H bonds survive, so leave them out. The C=C and @{X}–@{X} bonds break.
              $$614 + @{xx} = @{broke}\ \text{kJ/mol}$$
          - title: Total the bonds that form
            text: |
              The product has a C–C single bond and two new C–@{X} bonds.
              $$348 + 2(@{cx}) = @{made}\ \text{kJ/mol}$$
          - title: Subtract the energy released from the energy absorbed
            text: |
              More is released than absorbed, so the reaction is exothermic.
              $$@{broke} - @{made} = @{broke - made}\ \text{kJ/mol}$$
        takeaway: When a double bond becomes single, break the whole double bond and form a single one.
      - id: water-as-vapor
        title: Combustion that gives steam
        skill: 6
        kind: chain
        variants:
          - {name: propane, f: C₃H₈, h: 8, H: 2220}
          - {name: methane, f: CH₄, h: 4, H: 890}
          - {name: ethanol, f: C₂H₅OH, h: 6, H: 1367}
        let:
          k: h / 2
        prompt: |
          Burning one mole of @{name}, @{f}, to CO₂(g) and H₂O(**l**) has $\Delta H^\circ = -@{H}$ kJ/mol. At the same temperature, water's enthalpy of vaporization is 44 kJ/mol. What is $\Delta H^\circ$ for burning one mole to CO₂(g) and H₂O(**g**)?
        choice:
          show: '$@{it}$ kJ/mol'
          right: {value: -H + 44 * k}
          wrong:
            - value: -H + 44
              why: That vaporizes one mole of water, but the reaction makes @{k}.
            - value: -H - 44 * k
              why: That treats vaporizing as releasing heat. It absorbs heat, so less is given off.
            - value: -H + 44 * h
              why: That counts one water molecule for each H atom. Each molecule takes two.
        verify: near(answer - h / 2 * (-241.8), -H - h / 2 * (-285.8))
        steps:
          - title: Find how much water forms
            text: |
              All @{h} H atoms of @{f} end up in water, so a mole of fuel gives @{k} mol of H₂O.
          - title: Write a second step that reaches the target
            text: |
              Burn the fuel to liquid water, and then vaporize that water. The second step absorbs
              $$@{k} \times 44 = @{44 * k}\ \text{kJ}$$
          - title: Add the two steps
            text: |
              The liquid cancels, and by Hess's law the enthalpy changes add.
              $$-@{H} + @{44 * k} = @{-H + 44 * k}\ \text{kJ/mol}$$
        takeaway: A reaction releases less heat when a product is left as a vapor.
      - id: unknown-bond-enthalpy
        title: A bond enthalpy from a heat of reaction
        skill: 5
        kind: chain
        variants:
          - {A: N, B: F, aa: N≡N, Ea: 945, Eb: 155, H: -264}
          - {A: N, B: H, aa: N≡N, Ea: 945, Eb: 436, H: -92}
          - {A: Cl, B: F, aa: Cl–Cl, Ea: 243, Eb: 155, H: -326}
        let:
          broke: Ea + 3 * Eb
        prompt: |
          For the gas-phase reaction below, $\Delta H^\circ = @{H}$ kJ/mol.

          @{A}₂ + 3 @{B}₂ → 2 @{A}@{B}₃

          The @{aa} bond enthalpy is @{Ea} kJ/mol, and the @{B}–@{B} bond enthalpy is @{Eb} kJ/mol. What is the average enthalpy of the @{A}–@{B} bonds in the product?
        choice:
          show: '@{fix(it, 0)} kJ/mol'
          right: {value: (broke - H) / 6}
          wrong:
            - value: (broke + H) / 6
              why: That uses formed minus broken. In an exothermic reaction, the new bonds must total more than the old.
            - value: (broke - H) / 3
              why: That counts the three bonds of one molecule, but two molecules form.
            - value: (Ea + Eb - H) / 6
              why: That breaks only one @{B}–@{B} bond. The equation has three.
        verify: near(sum([Ea, Eb, Eb, Eb]) - 2 * 3 * answer, H)
        steps:
          - title: Total the bonds broken
            text: |
              One @{aa} bond and three @{B}–@{B} bonds break.
              $$@{Ea} + 3(@{Eb}) = @{broke}\ \text{kJ/mol}$$
          - title: Write the balance with the unknown bond
            text: |
              Two molecules with three bonds each make six new bonds, each of enthalpy $x$. Broken minus formed gives
              $$@{broke} - 6x = @{H}$$
          - title: Solve for one bond
            text: |
              The new bonds repay the cost of the old ones and supply the heat released as well.
              $$x = \frac{@{broke} + @{-H}}{6} \approx @{fix((broke - H) / 6, 0)}\ \text{kJ/mol}$$
        takeaway: Count bonds per molecule and multiply by the coefficient before solving for one of them.
      - id: formation-from-combustion
        title: An enthalpy of formation from a combustion
        skill: 6
        kind: chain
        variants:
          - {name: butane, f: C₄H₁₀, c: 4, h: 10, H: -2878}
          - {name: benzene, f: C₆H₆, c: 6, h: 6, H: -3268}
          - {name: cyclopropane, f: C₃H₆, c: 3, h: 6, H: -2091}
        let:
          P: -393.5 * c - 285.8 * h / 2
        prompt: |
          Burning one mole of @{name}, @{f}, to CO₂(g) and H₂O(l) has $\Delta H^\circ = @{H}$ kJ/mol. What is the standard enthalpy of formation of @{name}?

          | Substance | $\Delta H_f^\circ$ (kJ/mol) |
          |---|---|
          | CO₂(g) | −393.5 |
          | H₂O(l) | −285.8 |
        choice:
          show: '@{it > 0 ? "+" : "−"}@{commas(abs(it))} kJ/mol'
          right: {value: P - H}
          wrong:
            - value: H - P
              why: That loses a sign in rearranging. The fuel is a reactant, so its value is subtracted.
            - value: -393.5 - 285.8 - H
              why: That uses one mole of each product, without balancing the equation.
            - value: -393.5 * c - 285.8 * h - H
              why: That makes @{h} mol of water from @{h} mol of H atoms. Each H₂O takes two.
        verify: near(answer + H, sumOf(f(k) = -393.5, 1, c) + sumOf(g(k) = -142.9, 1, h))
        steps:
          - title: Balance the products for one mole of fuel
            text: |
              @{f} gives @{c} CO₂ and @{h / 2} H₂O. The O₂ is an element in its standard state, so it contributes nothing.
          - title: Total the products' enthalpies of formation
            text: |
              Multiply each value by its coefficient.
              $$\begin{aligned} &@{c}(-393.5) + @{h / 2}(-285.8) \\ &= @{fix(P, 1)}\ \text{kJ/mol} \end{aligned}$$
          - title: Solve for the fuel's value
            text: |
              Call it $x$. Products minus reactants must equal the enthalpy of combustion.
              $$@{fix(P, 1)} - x = @{H}$$
              $$\begin{aligned} x &= @{fix(P, 1)} + @{-H} \\ &\approx @{fix(P - H, 0)}\ \text{kJ/mol} \end{aligned}$$
        takeaway: A measured enthalpy of reaction gives any one missing enthalpy of formation.
      - id: hess-three-equations
        title: Combining three equations
        skill: 6
        kind: chain
        prompt: |
          These reactions have enthalpy changes $x$, $y$ and $z$, in that order.
          $$\ce{4B + 3O2 -> 2B2O3}$$
          $$\ce{2H2 + O2 -> 2H2O}$$
          $$\ce{B2H6 + 3O2 -> B2O3 + 3H2O}$$
          Each substance is in the same state throughout. What is $\Delta H$ for the reaction below?
          $$\ce{2B + 3H2 -> B2H6}$$
        choice:
          right: $\tfrac12 x + \tfrac32 y - z$
          wrong:
            - text: $\tfrac12 x + \tfrac32 y + z$
              why: That leaves B₂H₆ as a reactant. Its equation must be reversed, which changes the sign of $z$.
            - text: $\tfrac12 x + 3y - z$
              why: The hydrogen equation already has 2 H₂, so tripling it would use six.
            - text: $z - \tfrac12 x - \tfrac32 y$
              why: That applies products minus reactants to enthalpies of combustion, and gives the reverse reaction.
        steps:
          - title: Place a substance that appears in only one equation
            text: |
              The target needs 2 B on the left, and the boron equation has 4. Halve it, which gives $\tfrac12 x$.
          - title: Place the hydrogen
            text: |
              The target needs 3 H₂ on the left, and the hydrogen equation has 2. Multiply it by $\tfrac32$, which gives $\tfrac32 y$.
          - title: Place the product
            text: |
              B₂H₆ must be on the right, so reverse its combustion. That gives $-z$.
          - title: Check that everything else cancels
            text: |
              The two scaled equations use $1.5 + 1.5 = 3$ O₂ and make one B₂O₃ and 3 H₂O. The reversed one consumes those products and returns the 3 O₂.
              $$\Delta H = \tfrac12 x + \tfrac32 y - z$$
        takeaway: Fix each equation's multiplier from a substance found only in it, and let the rest cancel as a check.
