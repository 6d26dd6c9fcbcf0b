skills:
  - Get a heat of reaction from calorimeter data
  - Combine enthalpy changes with Hess's law
  - Use standard enthalpies of formation
  - Compare entropies and predict the sign of a change
  - Judge spontaneity with the Gibbs free energy
  - Find the temperature at which a process turns spontaneous
lessons:
  - id: measuring-and-adding-heat
    title: Measuring and Adding Heat
    cards:
      - title: A calorimeter catches the heat
        text: |
          A mass $m$ with specific heat $c$ gains the heat $q = mc\,\Delta T$. For a whole calorimeter with **heat capacity** $C$, that is simply $q = C\,\Delta T$.

          The reaction's own heat is equal and opposite. It is **negative** for an exothermic reaction, which warms its surroundings. At constant pressure, it is the enthalpy change, $\Delta H$.

          If 0.050 mol reacts and the solution gains 2.0 kJ,
          $$\Delta H = \frac{-2.0}{0.050} = -40\ \text{kJ/mol}$$
      - title: Enthalpy does not depend on the route
        text: |
          By **Hess's law**, when equations add up to a target, their enthalpy changes add up too. Reversing an equation changes the sign of $\Delta H$, and scaling it scales $\Delta H$.

          Burning a mole of graphite to CO₂ has $\Delta H = -393.5$ kJ, and burning a mole of diamond has $-395.4$ kJ. To go from graphite to diamond, burn the graphite and then run the diamond's combustion backward.
          $$-393.5 + 395.4 = 1.9\ \text{kJ}$$
    problems:
      - id: rewrite-an-equation
        title: One reaction written four ways
        skill: 2
        prompt: |
          $$\ce{N2 + 3H2 -> 2NH3}$$
          For this gas-phase reaction as written, $\Delta H = -92$ kJ. Match each change to its enthalpy change.
        match:
          - left: Making 1 mol of NH₃
            right: −46 kJ
            why: This is half of the reaction as written.
          - left: Decomposing 1 mol of NH₃
            right: +46 kJ
            why: This is half of the reaction, run backward.
          - left: Turning 6 mol of H₂ into NH₃
            right: −184 kJ
            why: Six moles of H₂ run the reaction twice.
          - left: Getting 1 mol of N₂ from NH₃
            right: +92 kJ
            why: One N₂ needs two NH₃, so this is the whole reaction in reverse.
        steps:
          - title: Say what amounts the given value belongs to
            text: |
              The 92 kJ is released when 1 mol of N₂ and 3 mol of H₂ become 2 mol of NH₃.
          - title: Scale it to each amount
            text: |
              Divide each amount by its coefficient. One mole of NH₃ involves $92/2 = 46$ kJ, and 6 mol of H₂ involves $2 \times 92 = 184$ kJ. One mole of N₂ involves the full 92 kJ.
          - title: Give each one its sign
            text: |
              Making ammonia releases heat, so those values are negative. Breaking it up must put the same heat back, so those are positive.
        takeaway: An enthalpy change scales with the amount that reacts and changes sign with the direction.
      - id: bomb-calorimeter
        title: A heat of combustion from a bomb calorimeter
        skill: 1
        variants:
          - {s: naphthalene, M: 128.2, m: 1.025, C: 10.20, T1: 22.40, T2: 26.44}
          - {s: sucrose, M: 342.3, m: 2.000, C: 8.75, T1: 21.15, T2: 24.92}
          - {s: glucose, M: 180.2, m: 1.500, C: 6.40, T1: 23.05, T2: 26.70}
        let:
          q: C * (T2 - T1)
          n: m / M
        prompt: |
          Burning @{m} g of @{s} (@{M} g/mol) warms a sealed calorimeter from @{T1} °C to @{T2} °C. The heat capacity of the calorimeter and all of its contents is @{C} kJ/°C. What is the reaction's heat per mole of @{s}? Count heat released as negative.
        number:
          answer: -q / n
          significant: 3
          unit: kJ/mol
          slips:
            - value: q / n
              why: That has the calorimeter's sign. It gained heat because the reaction lost it.
            - value: -q / m
              why: That is the heat for each gram. A mole is @{M} g.
        verify: near(T1 - answer * m / M / C, T2)
        steps:
          - title: Find the heat that the calorimeter gained
            text: |
              It warmed by $@{T2} - @{T1} = @{fix(T2 - T1, 2)}$ °C. Its heat capacity covers the whole apparatus, so no mass is needed.
              $$q = @{C} \times @{fix(T2 - T1, 2)} = @{fix(q, 2)}\ \text{kJ}$$
          - title: Find the amount that supplied it
            text: |
              Only a small fraction of a mole was burned.
              $$n = \frac{@{m}}{@{M}} = @{sig(n, 4)}\ \text{mol}$$
          - title: Reverse the sign and scale to one mole
            text: |
              The reaction lost what the calorimeter gained.
              $$\frac{-@{fix(q, 2)}}{@{sig(n, 4)}} \approx @{sig(-q / n, 3)}\ \text{kJ/mol}$$
        takeaway: A heat capacity already includes the mass, so multiply it by the temperature change alone.
      - id: enthalpy-of-precipitation
        title: An enthalpy change from a foam cup
        skill: 1
        kind: chain
        variants:
          - {X: Cl, V1: 50.0, c1: 0.400, V2: 50.0, c2: 0.600, dT: 3.15}
          - {X: Br, V1: 40.0, c1: 0.500, V2: 60.0, c2: 0.250, dT: 3.02}
          - {X: I, V1: 25.0, c1: 0.400, V2: 50.0, c2: 0.300, dT: 3.57}
        let:
          a: V1 * c1 / 1000
          b: V2 * c2 / 1000
          n: min(a, b)
          q: (V1 + V2) * 4.18 * dT / 1000
        prompt: |
          In an insulated cup, @{V1} mL of @{c1} M AgNO₃ is mixed with @{V2} mL of @{c2} M Na@{X} at the same temperature. Ag@{X} precipitates, and the mixture warms by @{dT} °C. What is $\Delta H$ per mole of Ag@{X}?

          Take the mixture's density as 1.00 g/mL and its specific heat as 4.18 J/(g·°C).
        choice:
          show: '@{it > 0 ? "+" : "−"}@{fix(abs(it), 0)} kJ/mol'
          right: {value: -q / n}
          wrong:
            - value: q / n
              why: A rise in temperature means that the reaction gave heat away, so its enthalpy change is negative.
            - value: -q / max(a, b)
              why: That divides by the moles of the ion in excess, some of which never reacts.
            - value: -q / n * V1 / (V1 + V2)
              why: That warms only the silver solution. The heat spreads through both solutions.
        verify: near(-answer * min(V1 * c1, V2 * c2) / 4.18 / (V1 + V2), dT)
        steps:
          - title: Find the heat gained by the whole mixture
            text: |
              The two solutions together weigh @{fix(V1 + V2, 1)} g.
              $$(@{fix(V1 + V2, 1)})(4.18)(@{dT}) \approx @{fix(1000 * q, 0)}\ \text{J}$$
          - title: Find how much solid formed
            text: |
              There are @{fix(a, 4)} mol of Ag⁺ and @{fix(b, 4)} mol of @{X}⁻. They join one to one, so the smaller amount limits the Ag@{X} to @{fix(n, 4)} mol.
          - title: Express the reaction's heat per mole
            text: |
              The reaction released the @{fix(q, 3)} kJ that the mixture gained.
              $$\Delta H = \frac{-@{fix(q, 3)}}{@{fix(n, 4)}} \approx @{fix(-q / n, 0)}\ \text{kJ/mol}$$
        takeaway: Use the whole mixture for the heat, but only the limiting reactant for the moles.
      - id: hydrogenation-from-combustion
        title: A reaction's heat from three combustions
        skill: 2
        kind: chain
        variants:
          - {A: C₂H₂, Ha: -1300, k: 2, B: C₂H₆, Hb: -1560}
          - {A: C₆H₆, Ha: -3268, k: 3, B: C₆H₁₂, Hb: -3920}
          - {A: CO, Ha: -283, k: 2, B: CH₃OH, Hb: -726}
        prompt: |
          The table gives $\Delta H$ for burning one mole of each substance completely, with all carbon ending as CO₂ and all hydrogen as liquid water. What is $\Delta H$ for this reaction, with its sign?

          @{A} + @{k} H₂ → @{B}

          | Burned | $\Delta H$ (kJ) |
          |---|---|
          | @{A} | $@{Ha}$ |
          | H₂ | $-286$ |
          | @{B} | $@{Hb}$ |
        number:
          answer: Ha - 286 * k - Hb
          unit: kJ
          slips:
            - value: Hb - Ha + 286 * k
              why: Products minus reactants is the rule for enthalpies of formation. With combustions, it is the product's equation that gets reversed.
            - value: Ha - 286 - Hb
              why: That burns one mole of H₂, but the target equation has @{k}.
        verify: answer + Hb == Ha + sumOf(f(j) = -286, 1, k)
        steps:
          - title: Look for a detour that uses the known reactions
            text: |
              The two sides hold the same atoms, so they burn to the same CO₂ and water. We can burn the reactants, then run the product's combustion backward.
          - title: Burn the reactants
            text: |
              The hydrogen's value counts @{k} times.
              $$@{Ha} + @{k}(-286) = @{Ha - 286 * k}\ \text{kJ}$$
          - title: Rebuild the product and add the stages
            text: |
              Reversing the combustion of @{B} absorbs @{-Hb} kJ. All the O₂, CO₂ and water cancel.
              $$@{Ha - 286 * k} + @{-Hb} = @{Ha - 286 * k - Hb}\ \text{kJ}$$
        takeaway: Reverse any given equation that has a target substance on the wrong side, and change its sign.
      - id: enthalpy-of-hydration
        title: A heat that cannot be measured directly
        skill: 2
        kind: chain
        variants:
          - {s: CuSO₄, M: 159.6, w: 5, m: 8.00, dT: 8.0, H: 12}
          - {s: MgSO₄, M: 120.4, w: 7, m: 6.00, dT: 10.8, H: 14}
          - {s: Na₂CO₃, M: 106.0, w: 10, m: 10.0, dT: 6.1, H: 67}
        let:
          q: 0.418 * dT
          D: -q / (m / M)
        prompt: |
          Dissolving @{m} g of dry @{s} (@{M} g/mol) in an insulated cup makes 100.0 g of solution and warms it by @{dT} °C. Its specific heat is 4.18 J/(g·°C).

          Dissolving the hydrate @{s}·@{w}H₂O to make the same solution has $\Delta H = +@{H}$ kJ/mol.

          What is $\Delta H$, with its sign, for turning the dry solid and liquid water into the solid hydrate?
        number:
          answer: D - H
          decimals: 0
          unit: kJ/mol
          slips:
            - value: D + H
              why: That dissolves the hydrate as well. It is the product, so its equation must be reversed.
            - value: -D - H
              why: That makes dissolving the dry salt endothermic, but it warms the solution.
            - value: D
              why: That takes the dry salt only as far as the solution. The hydrate still has to come out of it.
        verify: near(-(answer + H) * 1000 * m / M / (100 * 4.18), dT)
        steps:
          - title: Find the heat released in the cup
            text: |
              The solution gains what the dissolving salt gives up.
              $$(100.0)(4.18)(@{dT}) \approx @{fix(1000 * q, 0)}\ \text{J}$$
          - title: Scale it to a mole of the dry salt
            text: |
              The sample is $@{m}/@{M} = @{sig(m / M, 4)}$ mol, and the process is exothermic.
              $$\frac{-@{fix(q, 3)}}{@{sig(m / M, 4)}} = @{fix(D, 1)}\ \text{kJ/mol}$$
          - title: Build a route through the solution
            text: |
              Dissolve the dry salt, then let the hydrate crystallize out. That second stage is the reverse of dissolving the hydrate, so its $\Delta H$ is $-@{H}$ kJ/mol.
          - title: Add the two stages
            text: |
              The solution cancels, leaving only the change that was asked for.
              $$@{fix(D, 1)} - @{H} \approx @{fix(D - H, 0)}\ \text{kJ/mol}$$
        takeaway: If two starting points lead to the same solution, the difference in their heats links them to each other.
  - id: formation-and-entropy
    title: Formation Enthalpies and Entropy
    cards:
      - title: Measuring from the elements
        text: |
          The **standard enthalpy of formation**, $\Delta H_f^\circ$, is for making **one mole** of a substance from its elements in their usual stable forms, such as graphite, H₂(g) and O₂(g). For those elements it is zero.

          A reaction's $\Delta H^\circ$ is the total for its products minus the total for its reactants, each multiplied by its coefficient. In 2 CO + O₂ → 2 CO₂, the values are $-110.5$ kJ/mol for CO and $-393.5$ for CO₂. Doubling each gives
          $$-787 - (-221) = -566\ \text{kJ}$$
      - title: Entropy counts arrangements
        text: |
          **Entropy**, $S$, grows with the number of ways to arrange particles and share out their energy. It is low in a rigid solid, higher in a liquid and far higher in a gas. In the same phase, molecules with more atoms usually have more, since they can vibrate and twist in more ways.

          So the change in **moles of gas** usually decides the sign of $\Delta S$. When limestone gives off CO₂ on heating, a gas appears from a solid and $\Delta S$ is positive.
    problems:
      - id: formation-equation
        title: The equation behind a tabulated value
        skill: 3
        prompt: |
          The standard enthalpy of formation of liquid methanol, CH₃OH, is $-239$ kJ/mol. That is $\Delta H^\circ$ for making one mole of it from which reactants?
        choice:
          right: C(graphite) + 2 H₂(g) + ½ O₂(g)
          wrong:
            - text: C(graphite) + 4 H(g) + O(g)
              why: Separate H and O atoms are not the stable forms of those elements. Starting from them would release far more heat.
            - text: CO(g) + 2 H₂(g)
              why: Industry makes methanol this way, but CO is a compound with an enthalpy of formation of its own.
            - text: C(graphite) + H₂(g) + H₂O(l)
              why: The atoms balance, but water is a compound, so some of the forming has already been done.
        steps:
          - title: Recall where a formation reaction starts
            text: |
              It starts from elements only, so that every compound is measured from the same baseline. That rules out CO and water.
          - title: Put each element in its standard state
            text: |
              At 25 °C and standard pressure, carbon is graphite, hydrogen is H₂ gas and oxygen is O₂ gas.
          - title: Balance for exactly one mole of product
            text: |
              CH₃OH needs one C, four H and one O. The fraction stays, because doubling would make two moles.
              $$\ce{C + 2H2 + 1/2O2 -> CH3OH}$$
        takeaway: A formation reaction makes one mole of a compound from elements in their standard states.
      - id: which-loses-entropy
        title: The reaction that loses entropy
        skill: 4
        prompt: |
          For which change does the entropy of the reacting system **decrease**?
        choice:
          right: 2 Mg(s) + O₂(g) → 2 MgO(s)
          wrong:
            - text: 2 C(s) + O₂(g) → 2 CO(g)
              why: Three moles become two in all, but the moles of gas rise from one to two.
            - text: 2 H₂O₂(l) → 2 H₂O(l) + O₂(g)
              why: This releases heat, but that concerns enthalpy. Making a gas from a liquid raises the entropy.
            - text: I₂(s) → I₂(g)
              why: No bonds break and the number of molecules is the same, but they escape from a crystal into a gas.
        steps:
          - title: Decide which substances dominate the entropy
            text: |
              A mole of gas has far more arrangements than a mole of a simple solid or liquid, so count only the gases.
          - title: Count the moles of gas on each side
            text: |
              Read the coefficients of the substances marked (g).

              | Change | Before | After |
              |---|---|---|
              | Burning Mg | 1 | 0 |
              | Making CO | 1 | 2 |
              | Decomposing H₂O₂ | 0 | 1 |
              | Subliming I₂ | 0 | 1 |
          - title: Find the change that loses gas
            text: |
              Burning magnesium locks freely moving O₂ into a crystal, so its $\Delta S$ is negative. The other three all gain gas.
        takeaway: Judge the sign of an entropy change by the moles of gas, not by the total moles.
      - id: rank-molar-entropies
        title: Four substances by entropy
        skill: 4
        prompt: |
          Order these substances by their standard entropy per mole at 25 °C, **lowest** first.
        order:
          - text: Diamond, C(s)
            why: Its atoms are locked in a stiff network and can barely vibrate.
          - text: Water, H₂O(l)
            why: Its molecules can move past one another, unlike the atoms of a solid.
          - text: Methane, CH₄(g)
            why: Its molecules are about as small as water's, but as a gas they roam through far more space.
          - text: Butane, C₄H₁₀(g)
            why: It is a gas too, with heavier molecules that have many more ways to vibrate and twist.
        steps:
          - title: Sort the substances by phase
            text: |
              Freedom of movement matters most. The rigid solid is lowest, the liquid comes next, and the two gases are highest.
          - title: Compare the two gases
            text: |
              Butane has 14 atoms in a flexible chain, and methane has 5. Butane can spread the same energy over many more motions.
          - title: Check against measured values
            text: |
              In J/(mol·K), diamond has 2.4, water 70, methane 186 and butane 310.
        takeaway: Compare entropies by phase first, and then by the size of the molecules.
      - id: enthalpy-from-formation-table
        title: A reaction enthalpy from a table
        skill: 3
        variants:
          - {A: NH₃(g), a: 4, Ha: -46, ox: 5, P: NO(g), Hp: 90, w: 6}
          - {A: H₂S(g), a: 2, Ha: -21, ox: 3, P: SO₂(g), Hp: -297, w: 2}
          - {A: CH₃OH(l), a: 2, Ha: -239, ox: 3, P: CO₂(g), Hp: -394, w: 4}
        let:
          made: a * Hp - 242 * w
        prompt: |
          What is $\Delta H^\circ$ for this reaction as written? Include its sign.

          @{a} @{A} + @{ox} O₂(g) → @{a} @{P} + @{w} H₂O(g)

          | Substance | $\Delta H_f^\circ$ (kJ/mol) |
          |---|---|
          | @{A} | $@{Ha}$ |
          | @{P} | $@{Hp}$ |
          | H₂O(l) | $-286$ |
          | H₂O(g) | $-242$ |
        number:
          answer: made - a * Ha
          unit: kJ
          slips:
            - value: made - 44 * w - a * Ha
              why: That uses the value for liquid water, but the equation makes the vapor.
            - value: Hp - 242 - Ha
              why: That ignores the coefficients. Each value in the table is for one mole.
            - value: made + a * Ha
              why: That adds the reactant's value. The reactant is taken apart, so its value is subtracted.
        verify: near((a * Ha + answer - a * Hp) / w, -242)
        steps:
          - title: Total the enthalpies of the products
            text: |
              Take the value for water **vapor**, and multiply each entry by its coefficient.
              $$@{a}(@{Hp}) + @{w}(-242) = @{made}\ \text{kJ}$$
          - title: Total those of the reactants
            text: |
              O₂ is missing from the table because an element in its standard state counts as zero.
              $$@{a}(@{Ha}) = @{a * Ha}\ \text{kJ}$$
          - title: Subtract the start from the finish
            text: |
              Both totals are measured from the same elements, so their difference is the change.
              $$@{made} - (@{a * Ha}) = @{made - a * Ha}\ \text{kJ}$$
        takeaway: Match each substance's state to the table, and then take products minus reactants with their coefficients.
      - id: fuel-for-camp-stove
        title: The fuel needed to heat a pot
        skill: 3
        kind: chain
        variants:
          - {name: propane, f: C₃H₈, c: 3, w: 4, Hf: -104, M: 44.1, kg: 2.00, T: 15, p: 45}
          - {name: butane, f: C₄H₁₀, c: 4, w: 5, Hf: -126, M: 58.1, kg: 1.50, T: 20, p: 55}
          - {name: ethanol, f: C₂H₅OH, c: 2, w: 3, Hf: -278, M: 46.1, kg: 0.750, T: 10, p: 40}
        let:
          H: -394 * c - 242 * w - Hf
          q: kg * 4.18 * (100 - T)
          need: q / (p / 100)
        prompt: |
          A stove burns @{name}, @{f} (@{M} g/mol), to CO₂ and water vapor, and @{p}% of the heat reaches the water in a pot. What mass of fuel warms @{kg} kg of water from @{T} °C to 100 °C? Water's specific heat is 4.18 J/(g·°C).

          | Substance | $\Delta H_f^\circ$ (kJ/mol) |
          |---|---|
          | @{f} | $@{Hf}$ |
          | CO₂(g) | $-394$ |
          | H₂O(g) | $-242$ |
        number:
          answer: -need / H * M
          significant: 3
          unit: g
          slips:
            - value: -q / H * M
              why: That assumes that all of the heat reaches the water.
            - value: -need / Hf * M
              why: That uses the fuel's enthalpy of formation as its heat of combustion. Burning is a different reaction.
            - value: -need / (H + Hf) * M
              why: That counts only the products. The fuel is a compound, so its own value must be subtracted.
        verify: near(T + answer / M * (394 * c + 242 * w + Hf) * p / 100 / (kg * 4.18), 100)
        steps:
          - title: Find the heat from one mole of fuel
            text: |
              One @{f} gives @{c} CO₂ and @{w} H₂O. Take products minus reactants, with O₂ at zero.
              $$\begin{aligned} \Delta H^\circ &= @{c}(-394) + @{w}(-242) \\ &\quad - (@{Hf}) \\ &= @{H}\ \text{kJ} \end{aligned}$$
          - title: Find the heat that the water must gain
            text: |
              It warms by @{100 - T} °C. With the mass in kilograms, $mc\,\Delta T$ comes out in kilojoules.
              $$(@{kg})(4.18)(@{100 - T}) \approx @{fix(q, 1)}\ \text{kJ}$$
          - title: Allow for the heat that misses the pot
            text: |
              The water's heat is only @{p}% of what the flame releases.
              $$\frac{@{fix(q, 1)}}{@{fix(p / 100, 2)}} \approx @{fix(need, 0)}\ \text{kJ}$$
          - title: Convert that heat to fuel
            text: |
              Each mole releases @{-H} kJ and weighs @{M} g.
              $$\frac{@{fix(need, 0)}}{@{-H}} \times @{M} \approx @{sig(-need / H * M, 3)}\ \text{g}$$
        takeaway: A reaction enthalpy converts between kilojoules and moles, just as a molar mass converts between grams and moles.
  - id: free-energy
    title: Free Energy and Spontaneity
    cards:
      - title: What makes a process spontaneous
        text: |
          A **spontaneous** process can go on without outside help, however slowly. It always raises the **total** entropy of the system and its surroundings. Heat released raises the entropy of the surroundings, by $-\Delta H/T$.

          At constant temperature and pressure, the **Gibbs free energy** keeps both accounts at once.
          $$\Delta G = \Delta H - T\,\Delta S$$
          A process is spontaneous when $\Delta G$ is **negative**. Use kelvins, and put $\Delta S$ in kilojoules to match $\Delta H$.
      - title: Temperature tips the balance
        text: |
          When cold, $\Delta G$ has the sign of $\Delta H$. When hot, the entropy term takes over. If the two pull opposite ways, $\Delta G^\circ$ passes through zero at
          $$T = \frac{\Delta H^\circ}{\Delta S^\circ}$$
          For a phase change, that is where the two phases are in equilibrium. Melting ice has $\Delta H^\circ = 6.01$ kJ/mol. The liquid's entropy minus the solid's is 22.0 J/(mol·K), so ice melts above
          $$\frac{6.01}{0.0220} \approx 273\ \text{K}$$
    problems:
      - id: when-each-is-spontaneous
        title: Four reactions, hot and cold
        skill: 5
        kind: chain
        prompt: |
          All the substances here are gases. Match each reaction to the temperatures at which it is spontaneous under standard conditions. Assume that $\Delta H^\circ$ and $\Delta S^\circ$ do not vary with temperature.
        match:
          - left: 2 O₃ → 3 O₂, exothermic
            right: At every temperature
            why: It releases heat and gains gas, so both terms favor it.
          - left: 2 NO + O₂ → 2 NO₂, exothermic
            right: Only when cool enough
            why: The heat released favors it, but the loss of gas counts for more as the temperature rises.
          - left: Cl₂ → 2 Cl, endothermic
            right: Only when hot enough
            why: Breaking the bond costs energy, which the gain in entropy repays only at a high temperature.
          - left: 2 N₂ + O₂ → 2 N₂O, endothermic
            right: At no temperature
            why: It absorbs heat and loses gas, so both terms oppose it.
        steps:
          - title: Get the sign of each entropy change from the equation
            text: |
              The reactions of O₃ and Cl₂ make more gas molecules, so $\Delta S^\circ > 0$. Making NO₂ or N₂O turns three molecules into two, so $\Delta S^\circ < 0$.
          - title: Find the reactions whose two terms agree
            text: |
              In $\Delta H^\circ - T\,\Delta S^\circ$, both terms are negative for O₃ and both are positive for N₂O. No temperature can change those signs.
          - title: Let temperature settle the conflicts
            text: |
              Heating gives more weight to entropy. That helps Cl₂ to split, and it works against the formation of NO₂.
        takeaway: Temperature decides spontaneity only when ΔH and ΔS have the same sign.
      - id: free-energy-at-temperature
        title: Free energy in a hot reactor
        skill: 5
        variants:
          - {rx: 'N₂(g) + 3 H₂(g) → 2 NH₃(g)', H: -92, S: -199, t: 400}
          - {rx: 'N₂O₄(g) → 2 NO₂(g)', H: 57, S: 176, t: 125}
          - {rx: 'CaCO₃(s) → CaO(s) + CO₂(g)', H: 178, S: 161, t: 1000}
        let:
          T: t + 273
          G: H - T * S / 1000
          C: H - t * S / 1000
          A: H + T * S / 1000
        prompt: |
          @{rx}

          For this reaction, $\Delta H^\circ = @{H}$ kJ and $\Delta S^\circ = @{S}$ J/K, and neither varies much with temperature. What is $\Delta G^\circ$ at @{t} °C, and is the reaction spontaneous there at standard pressures?
        choice:
          show: '@{it[1] > 0 ? "+" : "−"}@{fix(abs(it[1]), 0)} kJ, @{it[2] < 0 ? "spontaneous" : "not spontaneous"}'
          right: {value: '[G, sign(G)]'}
          wrong:
            - value: '[G, -sign(G)]'
              why: The value is right, but it is a negative free energy change that makes a reaction spontaneous.
            - value: '[C, sign(C)]'
              why: That multiplies the entropy change by @{t}. The temperature must be in kelvins.
            - value: '[A, sign(A)]'
              why: That adds $T\,\Delta S^\circ$ to the enthalpy change instead of subtracting it.
        verify: 'total = S - 1000 * H / (t + 273); near(-1000 * answer[1] / (t + 273), total) and answer[2] == -sign(total)'
        steps:
          - title: Make the units agree
            text: |
              The temperature is $@{t} + 273 = @{T}$ K. To match the enthalpy, the entropy change becomes $@{S / 1000}$ kJ/K.
          - title: Find the size of the entropy term
            text: |
              This is the part of the free energy that grows with temperature.
              $$\begin{aligned} T\,\Delta S^\circ &= @{T} \times @{par(S / 1000)} \\ &\approx @{fix(T * S / 1000, 0)}\ \text{kJ} \end{aligned}$$
          - title: Subtract it and read the sign
            text: |
              At this temperature it outweighs the enthalpy change.
              $$\Delta G^\circ = @{H} - @{par(fix(T * S / 1000, 0))} = @{fix(G, 0)}\ \text{kJ}$$
              The reaction is @{G < 0 ? "spontaneous, although it is endothermic" : "not spontaneous, although it is exothermic"}.
        takeaway: The sign of ΔG, not of ΔH, says whether a reaction is spontaneous.
      - id: freezing-and-total-entropy
        title: How water can freeze by itself
        skill: 5
        kind: chain
        prompt: |
          Liquid water held at −10 °C freezes spontaneously, although ice is more ordered than the liquid. Which statement about the entropy changes is correct?
        choice:
          right: The surroundings gain more entropy than the water loses
          wrong:
            - text: The surroundings gain exactly the entropy that the water loses
              why: Entropy is not conserved. The two changes match only at 0 °C, where ice and water are in equilibrium.
            - text: The water and the cold surroundings both lose entropy
              why: Freezing gives off heat, and absorbing heat raises the entropy of the surroundings however cold they are.
            - text: The water gains entropy, as in any spontaneous change
              why: Only the total has to rise. Molecules that lock into a crystal have fewer arrangements.
        steps:
          - title: Follow the heat
            text: |
              Freezing is the reverse of melting, so it is exothermic. The water loses entropy, but the heat that it releases raises the entropy of the surroundings.
          - title: Use the freezing point as a benchmark
            text: |
              At 0 °C, ice and water are in equilibrium. There the surroundings' gain, $-\Delta H/T$, exactly cancels the water's loss.
          - title: Lower the temperature
            text: |
              Dividing by a smaller $T$ makes the gain larger than the loss. The total entropy rises, which is the same as saying that $\Delta G$ is negative.
        takeaway: A system can lose entropy spontaneously if the heat that it releases creates more in the surroundings.
      - id: boiling-point-from-tables
        title: Estimating a boiling point from tables
        skill: 6
        kind: chain
        variants:
          - {s: bromine, Hl: 0, Hg: 30.9, Sl: 152.2, Sg: 245.5, real: 59}
          - {s: methanol, Hl: -238.7, Hg: -200.7, Sl: 126.8, Sg: 239.8, real: 65}
          - {s: ethanol, Hl: -277.7, Hg: -235.1, Sl: 160.7, Sg: 282.7, real: 78}
        let:
          H: Hg - Hl
          S: Sg - Sl
          T: 1000 * H / S
        prompt: |
          Estimate the boiling point of @{s} at standard pressure, in **degrees Celsius**. Assume that these values do not vary with temperature.

          | Phase | $\Delta H_f^\circ$ (kJ/mol) | $S^\circ$ in J/(mol·K) |
          |---|---|---|
          | Liquid | $@{Hl}$ | @{Sl} |
          | Gas | $@{Hg}$ | @{Sg} |
        number:
          answer: T - 273
          decimals: 0
          unit: °C
          slips:
            - value: T
              why: That is the boiling point in kelvins.
            - value: 1000 * H / Sg - 273
              why: That uses the entropy of the gas alone. The liquid has entropy too, and only the difference counts.
        verify: near(Hl - (answer + 273) * Sl / 1000, Hg - (answer + 273) * Sg / 1000)
        steps:
          - title: Treat boiling as a reaction from liquid to gas
            text: |
              Take gas minus liquid. The enthalpy rises by $@{Hg} - @{par(Hl)} = @{fix(H, 1)}$ kJ/mol, and the entropy by $@{Sg} - @{Sl} = @{fix(S, 1)}$ J/(mol·K).
          - title: State what is special about the boiling point
            text: |
              There the liquid is in equilibrium with its vapor at standard pressure, so neither direction is favored.
              $$\Delta H^\circ - T\,\Delta S^\circ = 0$$
          - title: Solve for the temperature
            text: |
              Put the enthalpy in joules to match the entropy.
              $$T = \frac{@{commas(1000 * H)}}{@{fix(S, 1)}} \approx @{fix(T, 0)}\ \text{K}$$
              That is $@{fix(T, 0)} - 273 = @{fix(T - 273, 0)}$ °C, close to the measured @{real} °C.
        takeaway: A phase change happens at the temperature where its free energy change is zero.
      - id: decomposition-temperature
        title: How hot a solid must be to decompose
        skill: 6
        kind: chain
        variants:
          - {rx: '2 Ag₂O(s) → 4 Ag(s) + O₂(g)', H: 62.2, G: 22.4}
          - {rx: 'MgCO₃(s) → MgO(s) + CO₂(g)', H: 100.6, G: 48.3}
          - {rx: 'NH₄Cl(s) → NH₃(g) + HCl(g)', H: 176.0, G: 91.1}
        let:
          S: (H - G) / 298
        prompt: |
          @{rx}

          At 298 K, this reaction has $\Delta H^\circ = +@{H}$ kJ and $\Delta G^\circ = +@{G}$ kJ. Above what temperature is it spontaneous at standard pressures? Assume that $\Delta H^\circ$ and $\Delta S^\circ$ do not vary with temperature.
        number:
          answer: H / S
          significant: 3
          unit: K
          slips:
            - value: G / S
              why: That is how far the temperature must rise above 298 K, not the temperature reached.
            - value: 298 * H / G
              why: That takes $\Delta G^\circ$ itself as the entropy term. That term is the gap between $\Delta H^\circ$ and $\Delta G^\circ$.
        verify: near(answer, root(f(T) = H + (G - H) * T / 298, 298, 2000))
        steps:
          - title: Recover the quantity that was not given
            text: |
              $\Delta G^\circ$ changes with temperature, so we need $\Delta S^\circ$, which does not. Rearrange $\Delta G^\circ = \Delta H^\circ - T\,\Delta S^\circ$ at 298 K.
              $$\begin{aligned} \Delta S^\circ &= \frac{@{H} - @{G}}{298} \\ &\approx @{sig(S, 4)}\ \text{kJ/K} \end{aligned}$$
          - title: Check that heating can help
            text: |
              The entropy change is positive, as expected when a solid gives off gas. Each extra kelvin lowers $\Delta G^\circ$ by @{sig(S, 4)} kJ.
          - title: Find where the free energy change reaches zero
            text: |
              The entropy term must grow until it cancels the enthalpy change.
              $$T = \frac{@{H}}{@{sig(S, 4)}} \approx @{fix(H / S, 0)}\ \text{K}$$
        takeaway: A tabulated ΔG° holds at one temperature, so extract ΔS° before moving to another.
