skills:
  - Predict and calculate a change in entropy
  - Judge favorability from free energy and spot kinetic control
  - Link free energy to K, to dissolving and to coupled reactions
  - Identify electrodes and the flow of charge in a cell
  - Find a cell potential and how concentration changes it
  - Relate current and time to the amount electrolyzed
lessons:
  - id: entropy-and-favorability
    title: Entropy and Favorability
    cards:
      - title: Entropy measures dispersal
        text: |
          **Entropy**, $S$, rises when matter or energy can be arranged in more ways. A liquid has somewhat more than its solid, and a gas has far more. So the change in **moles of gas** usually decides the sign and rough size of $\Delta S^\circ$.

          To calculate it, take products minus reactants, with coefficients. Elements do not count as zero. For N₂O₄ → 2 NO₂, with $S^\circ$ values of 304 and 240 J/(mol·K),
          $$\Delta S^\circ = 2(240) - 304 = 176$$
      - title: Free energy weighs two effects
        text: |
          A process is **thermodynamically favored** when $\Delta G^\circ$ is negative.
          $$\Delta G^\circ = \Delta H^\circ - T\,\Delta S^\circ$$
          Enthalpy dominates at low temperature and entropy at high temperature. If the two have the same sign, $\Delta G^\circ$ passes through zero at $T = \Delta H^\circ/\Delta S^\circ$.

          With $\Delta H^\circ = 60$ kJ/mol and $\Delta S^\circ = 150$ J/(mol·K), convert the entropy to kilojoules. The process is favored above $60/0.150 = 400$ K.
      - title: Favored does not mean fast
        text: |
          Free energy says where a reaction would end up, and nothing about how long that takes. A favored reaction with a high activation energy may not proceed at a measurable rate. It is said to be under **kinetic control**, and it is not at equilibrium.

          Diamond is an example. Its change into graphite has a negative $\Delta G^\circ$, but too many strong bonds would have to break along the way.
    problems:
      - id: rank-entropy-changes
        title: Ranking four entropy changes
        skill: 1
        prompt: |
          Order these processes by $\Delta S^\circ$ for the equation as written, from **most negative** to **most positive**.
        order:
          - text: 4 Al(s) + 3 O₂(g) → 2 Al₂O₃(s)
            why: Three moles of gas are locked into a solid.
          - text: CaO(s) + CO₂(g) → CaCO₃(s)
            why: Gas is lost here too, but only one mole.
          - text: H₂O(s) → H₂O(l)
            why: Melting frees the molecules a little, with no gas involved.
          - text: NH₄Cl(s) → NH₃(g) + HCl(g)
            why: Making two moles of gas raises the entropy far more than melting does.
        steps:
          - title: Count the change in moles of gas
            text: |
              Gases have far more entropy than solids or liquids. Oxidizing aluminum loses 3 mol of gas, forming CaCO₃ loses 1 mol, and decomposing NH₄Cl gains 2 mol.
          - title: Judge the process with no gas
            text: |
              In melting, molecules start to move past each other but stay in contact. The entropy rises, though only slightly.
          - title: Arrange them by sign and size
            text: |
              The larger loss of gas is the more negative, and the gain of gas is the most positive. In order, the values are about −627, −160, +22 and +285 J/(mol·K).
        takeaway: The change in moles of gas is the best quick guide to an entropy change.
      - id: entropy-of-formation
        title: An entropy change from a table
        skill: 1
        variants:
          - {A: CO, P: CO₂, sa: 198, sp: 214}
          - {A: NO, P: NO₂, sa: 211, sp: 240}
          - {A: SO₂, P: SO₃, sa: 248, sp: 257}
        prompt: |
          What is $\Delta S^\circ$ for this reaction as written? Include its sign.

          2 @{A}(g) + O₂(g) → 2 @{P}(g)

          | Gas | $S^\circ$ in J/(mol·K) |
          |---|---|
          | @{A} | @{sa} |
          | O₂ | 205 |
          | @{P} | @{sp} |
        number:
          answer: 2 * sp - 2 * sa - 205
          unit: J/(mol·K)
          slips:
            - value: 2 * sp - 2 * sa
              why: That leaves out O₂. An element's enthalpy of formation is zero, but its entropy is not.
            - value: sp - sa - 205
              why: That ignores the coefficients. The table's values are for one mole.
        verify: sum([sa, sa, 205]) + answer == sum([sp, sp])
        steps:
          - title: Total the entropy of the reactants
            text: |
              Count two moles of @{A}, and include the oxygen.
              $$2(@{sa}) + 205 = @{2 * sa + 205}$$
          - title: Subtract that from the entropy of the products
            text: |
              Two moles of @{P} form. In J/(mol·K),
              $$\Delta S^\circ = 2(@{sp}) - @{2 * sa + 205} = @{2 * sp - 2 * sa - 205}$$
          - title: Check the sign against the equation
            text: |
              Three moles of gas become two, so matter is less dispersed and a negative value is expected.
        takeaway: Every substance counts in an entropy change, elements included.
      - id: unreactive-mixture
        title: A favored reaction that does not happen
        skill: 2
        prompt: |
          $$\ce{2CO + 2NO -> 2CO2 + N2}$$
          For this gas-phase reaction, $\Delta G^\circ$ is about $-690$ kJ/mol at 298 K. Yet a mixture of CO and NO at 298 K shows no detectable change after a week. What best explains this?
        choice:
          right: Very few collisions have the activation energy
          wrong:
            - text: The mixture is already at its equilibrium position
              why: So negative a $\Delta G^\circ$ puts equilibrium almost entirely on the side of the products.
            - text: The fall in entropy makes the reaction unfavorable
              why: Entropy does fall, but $\Delta G^\circ$ already includes that and is still negative.
            - text: The reaction is favored only when a catalyst is present
              why: A catalyst would speed it up, but it cannot change $\Delta G^\circ$.
        steps:
          - title: Say what the free energy predicts
            text: |
              A large negative $\Delta G^\circ$ means that an equilibrium mixture would be nearly all CO₂ and N₂.
          - title: Compare that with the observation
            text: |
              The flask still holds reactants, so it is far from equilibrium. It must be approaching equilibrium too slowly to notice.
          - title: Find what limits the rate
            text: |
              CO and NO both have strong multiple bonds, and the barrier to rearranging them is high. The reaction is under kinetic control, which is why a car needs a catalyst to carry it out.
        takeaway: When a favored reaction does not proceed, the cause is its activation energy.
      - id: what-drives-a-cold-reaction
        title: What drives a reaction that cools its flask
        skill: 2
        kind: chain
        prompt: |
          Two substances are mixed at room temperature and react in a process that is thermodynamically favored. The flask becomes so cold that frost forms on it. What can be concluded about the reaction?
        choice:
          right: $\Delta S > 0$, and $T\Delta S$ is greater than $\Delta H$
          wrong:
            - text: $\Delta S > 0$, and $T\Delta S$ is smaller than $\Delta H$
              why: Then $\Delta H - T\Delta S$ would be positive, and the reaction would not be favored.
            - text: $\Delta S < 0$, and a negative $\Delta H$ drives it
              why: A falling temperature does not mean a negative $\Delta H$. The reaction is absorbing heat.
            - text: $\Delta S > 0$, and a negative $\Delta H$ helps it
              why: A favored reaction need not be exothermic, and an exothermic one would warm the flask.
        steps:
          - title: Get the sign of the enthalpy change
            text: |
              The reaction takes heat from the flask and the air around it, so it is endothermic and $\Delta H > 0$.
          - title: Use the fact that it is favored
            text: |
              The free energy change must be negative.
              $$\Delta H - T\,\Delta S < 0$$
          - title: Solve for the entropy term
            text: |
              Rearranging gives $T\,\Delta S > \Delta H$. Both $\Delta H$ and $T$ are positive, so $\Delta S$ is positive, and entropy alone drives the reaction.
        takeaway: An endothermic process can be favored only by a large enough rise in entropy.
      - id: temperature-range-favored
        title: The temperatures at which a reaction is favored
        skill: 2
        kind: chain
        variants:
          - {rx: 'MgCO₃(s) → MgO(s) + CO₂(g)', H: 101, S: 175}
          - {rx: 'CO(g) + 2 H₂(g) → CH₃OH(g)', H: -90, S: -219}
          - {rx: 'C₂H₄(g) + H₂(g) → C₂H₆(g)', H: -137, S: -121}
        let:
          T: 1000 * H / S
        prompt: |
          @{rx}

          For this reaction, $\Delta H^\circ = @{H}$ kJ/mol and $\Delta S^\circ = @{S}$ J/(mol·K). If neither changes with temperature, when is the reaction thermodynamically favored under standard conditions?
        choice:
          show: '@{it[2] > 0 ? "Above" : "Below"} about @{commas(it[1])} °C'
          right: {value: '[T - 273, sign(S)]'}
          wrong:
            - value: '[T - 273, -sign(S)]'
              why: 'That is the wrong side of the boundary. Heating gives more weight to the entropy change, which @{S > 0 ? "favors" : "opposes"} this reaction.'
            - value: '[T, sign(S)]'
              why: That number is the boundary in kelvins, not in degrees Celsius.
            - value: '[T, -sign(S)]'
              why: That reads kelvins as degrees Celsius, and also takes the side on which $\Delta G^\circ$ grows more positive.
        verify: 'G(t) = 1000 * H - (t + 273) * S; abs(G(answer[1])) < 1 and G(answer[1] + 50 * answer[2]) < 0'
        steps:
          - title: See which term favors the reaction
            text: |
              In $\Delta G^\circ = \Delta H^\circ - T\,\Delta S^\circ$, @{S > 0 ? "the positive enthalpy change opposes the reaction and the rise in entropy favors it" : "the negative enthalpy change favors the reaction and the fall in entropy opposes it"}. The entropy term grows with temperature, so the reaction is favored when it is @{S > 0 ? "hot" : "cool"} enough.
          - title: Find where the terms balance
            text: |
              Set $\Delta G^\circ$ to zero, with the entropy change in kJ/(mol·K).
              $$T = \frac{\Delta H^\circ}{\Delta S^\circ} = \frac{@{H}}{@{S / 1000}} \approx @{fix(T, 0)}\ \text{K}$$
          - title: Express the boundary in Celsius
            text: |
              The equation gives kelvins, and $@{fix(T, 0)} - 273 = @{fix(T - 273, 0)}$. The reaction is favored @{S > 0 ? "above" : "below"} about @{fix(T - 273, 0)} °C.
        takeaway: The ratio of ΔH to ΔS gives the boundary, and the sign of ΔS tells which side is favored.
      - id: free-energy-line
        title: Reading a graph of free energy
        skill: 1
        kind: chain
        variants:
          - {g1: 60, g2: -20}
          - {g1: -40, g2: 20}
          - {g1: 20, g2: -20}
        let:
          m: (g2 - g1) / 400
          H: g1 - 200 * m
        prompt: |
          The graph shows how $\Delta G^\circ$ for a reaction varies with temperature. What is $\Delta S^\circ$, and is the reaction endothermic or exothermic?
        figures:
          - alt: A straight line runs from @{g1} kJ/mol at 200 K to @{g2} kJ/mol at 600 K.
            plot: |
              x 0..800 "Temperature (K)" step=200
              y -60..80 "ΔG° (kJ/mol)" step=20
              line 200,@{g1} 600,@{g2}
              point 200,@{g1}
              point 600,@{g2}
        choice:
          show: '@{it[1] > 0 ? "+" : "−"}@{abs(it[1])} J/(mol·K), @{it[2] > 0 ? "endothermic" : "exothermic"}'
          right: {value: '[-1000 * m, sign(H)]'}
          wrong:
            - value: '[1000 * m, sign(H)]'
              why: That is the slope itself. The entropy term is subtracted, so the slope is $-\Delta S^\circ$.
            - value: '[-1000 * m, -sign(H)]'
              why: That takes the sign of $\Delta H^\circ$ from the hot end of the line. It is the value that the line would reach at 0 K.
            - value: '[1000 * m, -sign(H)]'
              why: That gives both quantities the sign of the slope. Those signs would make the line tilt the other way.
        verify: near(g1 + 0.2 * answer[1], g2 + 0.6 * answer[1]) and sign(g2 + 0.6 * answer[1]) == answer[2]
        steps:
          - title: Read the free energy equation as a line
            text: |
              Plotted against $T$, the equation $\Delta G^\circ = \Delta H^\circ - T\,\Delta S^\circ$ has a slope of $-\Delta S^\circ$ and an intercept of $\Delta H^\circ$.
          - title: Measure the slope
            text: |
              Between the marked points, in kJ/(mol·K), it is
              $$\frac{@{g2} - @{par(g1)}}{600 - 200} = @{fix(m, 2)}$$
              Change the sign and the unit to get $\Delta S^\circ = @{-1000 * m}$ J/(mol·K).
          - title: Extend the line to absolute zero
            text: |
              Use the point at 200 K in $\Delta H^\circ = \Delta G^\circ + T\,\Delta S^\circ$.
              $$@{g1} + 200 \times @{par(fix(-m, 2))} = @{H}\ \text{kJ/mol}$$
              So the reaction is @{H > 0 ? "endothermic" : "exothermic"}.
        takeaway: A free energy that falls as the temperature rises means a positive entropy change.
  - id: free-energy-and-equilibrium
    title: Free Energy and Equilibrium
    cards:
      - title: Free energy sets the equilibrium constant
        text: |
          With $R = 8.314$ J/(mol·K) and $\Delta G^\circ$ in **joules** per mole,
          $$\Delta G^\circ = -RT \ln K$$
          A negative $\Delta G^\circ$ means $K > 1$, and a positive one means $K < 1$. At 298 K, $RT$ is about 2.5 kJ/mol, and every 5.7 kJ/mol is a factor of ten in $K$. So a $\Delta G^\circ$ of $-17$ kJ/mol gives a $K$ of about 1,000.
      - title: Free energies add
        text: |
          Like enthalpies, free energies follow Hess's law. A reaction's $\Delta G^\circ$ is the total $\Delta G_f^\circ$ of its products minus that of its reactants, with elements at zero.

          An unfavorable reaction can be **coupled** to a favorable one through a shared intermediate. If A → B has $\Delta G^\circ = +20$ kJ/mol and B → C has $-50$ kJ/mol, then A → C has $-30$ kJ/mol. The second step pulls the first along by removing B.
      - title: Why a salt dissolves, or does not
        text: |
          Dissolving breaks up a lattice, which costs energy and raises entropy. It also binds water molecules around the ions, which releases energy and **lowers** entropy, most of all for small or highly charged ions.

          Either total can have either sign. For NaCl, $\Delta H^\circ = +4$ kJ/mol and $\Delta S^\circ = +43$ J/(mol·K). At 298 K,
          $$4 - 298(0.043) \approx -9\ \text{kJ/mol}$$
          So it dissolves, driven by entropy.
    problems:
      - id: match-free-energy-to-k
        title: Estimating K without a calculator
        skill: 3
        prompt: |
          Match each value of $\Delta G^\circ$ to its equilibrium constant at 298 K, where $RT$ is about 2.5 kJ/mol.
        match:
          - left: −80 kJ/mol
            right: $K \approx 10^{14}$
            why: A negative value many times $RT$ drives the reaction essentially to completion.
          - left: −2 kJ/mol
            right: $K \approx 2$
            why: A negative value smaller than $RT$ favors the products only slightly.
          - left: +4 kJ/mol
            right: $K \approx 0.2$
            why: A small positive value favors the reactants but still allows plenty of product.
          - left: +40 kJ/mol
            right: $K \approx 10^{-7}$
            why: A positive value many times $RT$ leaves only a trace of product.
        verify: near(exp(80 / 2.478), 1e14, 0.1) and near(exp(-4 / 2.478), 0.2, 0.1) and near(exp(-40 / 2.478), 1e-7, 0.1)
        steps:
          - title: Use the sign to place each constant above or below one
            text: |
              Since $\ln K = -\Delta G^\circ/(RT)$, the two negative values have $K > 1$ and the two positive values have $K < 1$.
          - title: Pick out the values comparable to RT
            text: |
              For −2 and +4 kJ/mol, $\ln K$ is $2/2.5 = 0.8$ and $-4/2.5 = -1.6$. Both constants are within a factor of ten of 1.
          - title: Place the large values
            text: |
              For −80 and +40 kJ/mol, $\ln K$ is about 32 and −16. Each 2.3 in $\ln K$ is a power of ten, so these are near $10^{14}$ and $10^{-7}$.
        takeaway: K is close to 1 only when ΔG° is no more than a few times RT.
      - id: free-energy-from-formation
        title: Free energy of reducing an ore
        skill: 2
        variants:
          - {M: Fe, G: -742}
          - {M: Cr, G: -1058}
          - {M: Al, G: -1582}
        let:
          d: 3 * (-394) - G + 3 * 137
        prompt: |
          What is $\Delta G^\circ$ at 298 K for this reaction, in which the metal forms as a solid? Include its sign.

          @{M}₂O₃ + 3 CO → 2 @{M} + 3 CO₂

          | Substance | $\Delta G_f^\circ$ (kJ/mol) |
          |---|---|
          | @{M}₂O₃(s) | $@{G}$ |
          | CO(g) | $-137$ |
          | CO₂(g) | $-394$ |
        number:
          answer: d
          unit: kJ/mol
          slips:
            - value: -d
              why: That takes reactants minus products, which describes the reverse reaction.
            - value: -394 - G + 137
              why: That uses one mole each of CO and CO₂. The equation has three.
        verify: answer + G == sumOf(f(k) = -257, 1, 3)
        steps:
          - title: Total the products
            text: |
              The metal is an element in its standard state, so only CO₂ counts.
              $$3(-394) = -1182\ \text{kJ/mol}$$
          - title: Total the reactants
            text: |
              There is one mole of oxide and three of CO. In kJ/mol,
              $$@{G} + 3(-137) = @{G - 411}$$
          - title: Subtract and interpret
            text: |
              Take products minus reactants.
              $$-1182 - (@{G - 411}) = @{d}$$
              The result is @{d < 0 ? "negative, so this reduction is favored" : "positive, so this reduction is not favored"} under standard conditions.
        takeaway: Free energies of formation combine as products minus reactants, with elements at zero.
      - id: ksp-from-free-energy
        title: A solubility product from enthalpy and entropy
        skill: 3
        kind: chain
        variants:
          - {salt: AgCl, H: 65.5, S: 33}
          - {salt: AgBr, H: 84.4, S: 48}
          - {salt: TlCl, H: 42.3, S: 71}
        let:
          G: round(H - 0.298 * S, 2)
          L: -G * 1000 / (8.314 * 298)
        prompt: |
          For dissolving @{salt} in water, $\Delta H^\circ = @{H}$ kJ/mol and $\Delta S^\circ = @{S}$ J/(mol·K). Which is closest to its $K_{sp}$ at 298 K? Use $R = 8.314$ J/(mol·K).
        choice:
          show: '@{sci(it, 1)}'
          right: {value: exp(L)}
          wrong:
            - value: exp(-L)
              why: That drops the minus sign. A positive $\Delta G^\circ$ must give a constant below 1.
            - value: exp(-H * 1000 / (8.314 * 298))
              why: That uses $\Delta H^\circ$ in place of $\Delta G^\circ$, ignoring the help from entropy.
            - value: exp(-(H * 1000 + 298 * S) / (8.314 * 298))
              why: That adds $T\,\Delta S^\circ$. A rise in entropy lowers the free energy.
        verify: near(answer / (exp(S / 8.314) * exp(-H / 2.47757)), 1, 0.005)
        steps:
          - title: Combine the two terms into a free energy
            text: |
              Put the entropy change in kilojoules before subtracting.
              $$\begin{aligned} \Delta G^\circ &= @{H} - 298 \times @{S / 1000} \\ &\approx @{fix(G, 2)}\ \text{kJ/mol} \end{aligned}$$
          - title: Find the logarithm of the constant
            text: |
              Rearrange $\Delta G^\circ = -RT \ln K$, in joules to match $R$.
              $$\ln K = \frac{-@{commas(G * 1000)}}{(8.314)(298)} \approx @{fix(L, 2)}$$
          - title: Undo the logarithm
            text: |
              The equilibrium constant for dissolving is the solubility product.
              $$K_{sp} = e^{@{fix(L, 2)}} \approx @{sci(exp(L), 1)}$$
        takeaway: Go from ΔH° and ΔS° to ΔG°, and from there to K, matching the energy units at each stage.
      - id: why-limestone-stays-solid
        title: Why an exothermic salt hardly dissolves
        skill: 3
        kind: chain
        prompt: |
          $$\ce{CaCO3(s) <=> Ca^2+ + CO3^2-}$$
          For dissolving CaCO₃ in water at 298 K, $\Delta H^\circ = -12$ kJ/mol, yet $K_{sp}$ is only $3 \times 10^{-9}$. What best explains the low solubility?
        choice:
          right: Entropy falls, as the ions hold nearby water molecules in place
          wrong:
            - text: Entropy falls, as dissolved ions move less than ions in a crystal
              why: The ions themselves gain freedom on leaving the lattice. The loss has to come from the solvent.
            - text: Breaking the lattice takes more energy than hydration releases
              why: That would make dissolving endothermic, but $\Delta H^\circ$ is negative.
            - text: Dissolving is favored, but its activation energy is very high
              why: A barrier affects only the rate. A tiny $K_{sp}$ shows that little dissolves even at equilibrium.
        steps:
          - title: Get the free energy from the constant
            text: |
              A constant far below 1 means a positive $\Delta G^\circ$. With $RT = 2.48$ kJ/mol,
              $$-2.48 \ln(3 \times 10^{-9}) \approx 49\ \text{kJ/mol}$$
          - title: Find which term is responsible
            text: |
              Enthalpy favors dissolving, so entropy must oppose it. Since $T\,\Delta S^\circ = \Delta H^\circ - \Delta G^\circ$, that term is $-12 - 49 = -61$ kJ/mol.
          - title: Look for what loses freedom
            text: |
              The ions spread out, which raises entropy. But each doubly charged ion binds a shell of water molecules, and their loss of freedom is greater.
        takeaway: The entropy of dissolving includes the water, so it can be negative.
      - id: couple-to-carbon
        title: Driving a reaction with another
        skill: 3
        kind: chain
        variants:
          - {M: Sn, T: 1200, a: 330, b: -218}
          - {M: Si, T: 2200, a: 510, b: -303}
          - {M: Ti, T: 1200, a: 726, b: -218}
        let:
          G: a + 2 * b
        prompt: |
          These free energy changes apply at @{commas(T)} K.

          | Reaction | $\Delta G^\circ$ (kJ/mol) |
          |---|---|
          | @{M}O₂ → @{M} + O₂ | $+@{a}$ |
          | C + ½ O₂ → CO | $@{b}$ |

          The two are coupled so that carbon reduces one mole of @{M}O₂, with CO as the only gas produced. What is $\Delta G^\circ$ overall, and how does $K$ compare with 1?
        choice:
          show: '@{it[1] > 0 ? "+" : "−"}@{abs(it[1])} kJ/mol, with $K$ @{it[2] > 0 ? "above" : "below"} 1'
          right: {value: '[G, -sign(G)]'}
          wrong:
            - value: '[G, sign(G)]'
              why: The sum is right, but $\ln K$ has the opposite sign to $\Delta G^\circ$.
            - value: '[a + b, -1]'
              why: That uses the carbon reaction once, which takes up only half of the O₂.
            - value: '[a + b, 1]'
              why: That leaves half of the O₂ unused, and it pairs a positive $\Delta G^\circ$ with a large constant.
        verify: 'K = exp(-a / (0.008314 * T)) * exp(-b / (0.008314 * T))^2; near(answer[1], -0.008314 * T * log(K)) and answer[2] == sign(K - 1)'
        steps:
          - title: Make the shared species cancel
            text: |
              The oxide releases one O₂, and each carbon takes half of one. So the carbon reaction is needed twice, giving @{M}O₂ + 2 C → @{M} + 2 CO.
          - title: Add the free energies in the same proportions
            text: |
              Doubling a reaction doubles its $\Delta G^\circ$.
              $$@{a} + 2(@{b}) = @{G}\ \text{kJ/mol}$$
          - title: Translate the sign into a constant
            text: |
              In $\Delta G^\circ = -RT \ln K$, a @{G < 0 ? "negative" : "positive"} total makes $K$ @{G < 0 ? "greater" : "less"} than 1. Oxidizing the carbon @{G < 0 ? "more than pays" : "is not enough to pay"} for decomposing this oxide.
        takeaway: Scale coupled reactions until the intermediate cancels, then judge the total free energy.
      - id: signs-from-two-constants
        title: Signs from constants at two temperatures
        skill: 3
        kind: chain
        variants:
          - {K1: 0.020, K2: 45, key: pp, trend: 'rises on heating, so the reaction is endothermic', why: 'is above 1, so the reaction is favored even though its enthalpy change opposes it. Only a rise in entropy can do that'}
          - {K1: 600, K2: 0.050, key: nn, trend: 'falls on heating, so the reaction is exothermic', why: 'is below 1, so the reaction is unfavored even though its enthalpy change helps it. Only a fall in entropy can do that'}
        prompt: |
          A reaction has $K = @{K1}$ at 300 K and $K = @{K2}$ at 500 K. Assuming that $\Delta H^\circ$ and $\Delta S^\circ$ do not vary with temperature, what are their signs?
        choice:
          pick: key
          options:
            - id: pp
              text: $\Delta H^\circ > 0$ and $\Delta S^\circ > 0$
              why: An endothermic reaction has a constant that rises on heating, but this one falls.
            - id: nn
              text: $\Delta H^\circ < 0$ and $\Delta S^\circ < 0$
              why: An exothermic reaction has a constant that falls on heating, but this one rises.
            - id: np
              text: $\Delta H^\circ < 0$ and $\Delta S^\circ > 0$
              why: Both terms would favor the products, keeping $K$ above 1 at every temperature.
            - id: pn
              text: $\Delta H^\circ > 0$ and $\Delta S^\circ < 0$
              why: Both terms would favor the reactants, keeping $K$ below 1 at every temperature.
        steps:
          - title: Use the direction in which the constant moves
            text: |
              Heating always favors the direction that absorbs heat. Here $K$ @{trend}.
          - title: Use the size of the constant when hot
            text: |
              At 500 K, $K$ @{why}.
          - title: Check with the crossover
            text: |
              Somewhere between 300 K and 500 K, $K = 1$ and $\Delta G^\circ = 0$. There $\Delta H^\circ = T\,\Delta S^\circ$, so the two must share a sign.
        takeaway: If K passes through 1 as the temperature changes, ΔH° and ΔS° have the same sign.
  - id: electrochemical-cells
    title: Cells and Electrolysis
    cards:
      - title: Two electrodes, one circuit
        text: |
          In every cell, **oxidation** happens at the **anode** and **reduction** at the **cathode**. Electrons travel through the wire from anode to cathode. Ions complete the circuit, with cations drifting toward the cathode and anions toward the anode.

          A **galvanic** cell runs a favored reaction and delivers a voltage. An **electrolytic** cell uses a power supply to force an unfavored reaction, such as splitting a molten salt into its elements.
      - title: Cell potential and free energy
        text: |
          In a galvanic cell, the half-reaction with the higher reduction potential is the cathode.
          $$E^\circ = E^\circ_\text{cathode} - E^\circ_\text{anode}$$
          Never multiply a potential by a coefficient. The moles of electrons, $n$, enter only in
          $$\Delta G^\circ = -nFE^\circ$$
          where $F$ is 96,485 coulombs per mole. Copper (+0.34 V) and zinc (−0.76 V) give 1.10 V. With $n = 2$, $\Delta G^\circ$ is $-212$ kJ/mol.
      - title: Away from standard conditions
        text: |
          A cell's voltage shows how far its reaction is from equilibrium. With every solute at 1 M, $Q = 1$ and $E = E^\circ$.

          In a galvanic cell, a larger $Q$ is nearer to equilibrium and gives a **lower** voltage. A smaller $Q$ gives a higher one. At $Q = K$, the voltage is zero.

          Two half-cells that differ only in concentration also give a voltage, and they run until the concentrations are equal.
      - title: Charge counts electrons
        text: |
          A current of $I$ amperes for $t$ **seconds** carries a charge of $It$ coulombs. Divide by $F$ for moles of electrons, then use the half-reaction.

          A current of 5.00 A for 965 s supplies
          $$\frac{5.00 \times 965}{96{,}485} = 0.0500\ \text{mol}$$
          Each Zn²⁺ ion needs two electrons, so that plates 0.0250 mol of zinc, or about 1.6 g.
    problems:
      - id: mass-plated
        title: The mass plated by a current
        skill: 6
        variants:
          - {metal: nickel, ion: Ni²⁺, z: 2, M: 58.69, I: 2.50, t: 40.0}
          - {metal: gold, ion: Au³⁺, z: 3, M: 197.0, I: 0.800, t: 45.0}
          - {metal: copper, ion: Cu²⁺, z: 2, M: 63.55, I: 4.00, t: 35.0}
        let:
          q: I * t * 60
          ne: q / 96485
        prompt: |
          A steady current of @{I} A reduces @{ion} to @{metal} (@{M} g/mol) for @{t} min. What mass of metal is deposited if no other reduction occurs? Faraday's constant is 96,485 C per mole of electrons.
        number:
          answer: ne / z * M
          decimals: 2
          unit: g
          slips:
            - value: ne * M
              why: That deposits one atom for each electron, but each @{ion} needs @{z}.
            - value: ne / z * M / 60
              why: That leaves the time in minutes. An ampere is a coulomb per second.
        verify: near(answer / M * 6.02214e23 * z * 1.602177e-19 / I / 60, t, 0.0001)
        steps:
          - title: Find the charge that passes
            text: |
              Multiply the current by the time in seconds.
              $$@{I} \times @{t} \times 60 = @{q}\ \text{C}$$
          - title: Count the electrons
            text: |
              Faraday's constant is the charge on one mole of them.
              $$\frac{@{q}}{96{,}485} \approx @{sig(ne, 4)}\ \text{mol}$$
          - title: Convert electrons to metal
            text: |
              It takes @{z} electrons to turn one @{ion} ion into an atom.
              $$\frac{@{sig(ne, 4)}}{@{z}} \times @{M} \approx @{fix(ne / z * M, 2)}\ \text{g}$$
        takeaway: Go from current and time to charge, then to electrons, and through the ion's charge to metal.
      - id: flows-in-galvanic-cell
        title: What moves where in a galvanic cell
        skill: 4
        kind: chain
        prompt: |
          As this galvanic cell runs, the lead electrode gains mass. Which way do electrons move in the wire, and which way do NO₃⁻ ions move in the salt bridge?
        figures:
          - alt: A lead electrode in lead(II) nitrate solution is wired through a meter to a cadmium electrode in cadmium nitrate solution. A potassium nitrate salt bridge joins the two beakers.
            diagram: |
              line 0,3 0,0 4,0 4,3
              line 6,3 6,0 10,0 10,3
              line 0,2.4 4,2.4 blue thin
              line 6,2.4 10,2.4 blue thin
              rect 0.8,1.2 1.3,3.8 gray fill
              rect 8.7,1.2 9.2,3.8 gray fill
              line 1.05,3.8 1.05,5.2 4.5,5.2
              line 5.5,5.2 8.95,5.2 8.95,3.8
              circle 5,5.2 0.5
              text 5,5.2 "A"
              line 2.9,1.6 2.9,3.8 7.1,3.8 7.1,1.6 orange
              line 3.4,1.6 3.4,3.3 6.6,3.3 6.6,1.6 orange
              text 5,4.2 "KNO_3"
              text 0.3,3.7 "Pb"
              text 9.7,3.7 "Cd"
              text 2,0.6 "Pb(NO_3)_2"
              text 8,0.6 "Cd(NO_3)_2"
        choice:
          right: Electrons toward Pb, and NO₃⁻ toward Cd
          wrong:
            - text: Electrons toward Pb, and NO₃⁻ toward Pb
              why: The lead solution is losing cations, so more anions would worsen its imbalance of charge.
            - text: Electrons toward Cd, and NO₃⁻ toward Pb
              why: That makes lead the anode because it is drawn on the left. An anode of lead would lose mass.
            - text: Electrons toward Cd, and NO₃⁻ toward Cd
              why: Electrons must arrive at the lead electrode to turn Pb²⁺ into the metal that builds up there.
        steps:
          - title: Interpret the gain in mass
            text: |
              Lead ions are becoming lead metal. That is a reduction, so lead is the cathode.
              $$\ce{Pb^2+ + 2e- -> Pb(s)}$$
          - title: Trace the electrons to their source
            text: |
              They are released at the other electrode and travel through the wire toward Pb.
              $$\ce{Cd(s) -> Cd^2+ + 2e-}$$
          - title: Keep each solution neutral
            text: |
              The cadmium solution is gaining cations, so NO₃⁻ moves into it. K⁺ moves the other way to replace the Pb²⁺ removed.
        takeaway: Electrons flow toward the cathode, and the salt bridge's anions flow toward the anode.
      - id: molten-salt-electrolysis
        title: Electrolysis of a molten salt
        skill: 4
        prompt: |
          A power supply drives a current through molten MgCl₂ between two unreactive electrodes, splitting the salt into its elements. What happens at the **anode**, and what is the sign of $\Delta G$ for the overall reaction?
        choice:
          right: Cl⁻ is oxidized, and $\Delta G$ is positive
          wrong:
            - text: Cl⁻ is oxidized, and $\Delta G$ is negative
              why: The power supply forces the reaction without making it favored. Left alone, Mg and Cl₂ would recombine.
            - text: Mg²⁺ is reduced, and $\Delta G$ is positive
              why: The electrodes do not swap names in electrolysis. Reduction is always at the cathode.
            - text: Mg²⁺ is oxidized, and $\Delta G$ is positive
              why: Mg²⁺ has to gain electrons to become the metal, which is a reduction.
        steps:
          - title: Write what each ion must do to become an element
            text: |
              The cation gains electrons and the anion loses them.
              $$\ce{Mg^2+ + 2e- -> Mg}$$
              $$\ce{2Cl- -> Cl2 + 2e-}$$
          - title: Assign the electrodes
            text: |
              The anode is the site of oxidation in any cell, so chlorine forms there.
          - title: Ask why the power supply is needed
            text: |
              Magnesium burns in chlorine on its own, with a negative $\Delta G$. This cell runs that reaction backward, so its $\Delta G$ is positive and electrical work must be supplied.
        takeaway: An electrolytic cell runs an unfavored reaction, but oxidation still happens at the anode.
      - id: third-cell-potential
        title: A cell potential from two other cells
        skill: 5
        kind: chain
        variants:
          - {a: 1.56, b: 0.93}
          - {a: 0.46, b: 1.20}
          - {a: 1.24, b: 1.05}
        let:
          E: abs(a - b)
          s: sign(a - b)
        prompt: |
          Half-cells of two metals, X and Z, are each connected to a silver half-cell under standard conditions. Silver is the cathode both times.

          | Anode | Cell potential (V) |
          |---|---|
          | X | @{a} |
          | Z | @{b} |

          What is the standard potential of a galvanic cell made from X and Z, and which metal is its anode?
        choice:
          show: '@{fix(it[1], 2)} V, with @{it[2] > 0 ? "X" : "Z"} as the anode'
          right: {value: '[E, s]'}
          wrong:
            - value: '[E, -s]'
              why: The metal that gives the larger voltage against silver is the more easily oxidized, so it is the anode.
            - value: '[a + b, s]'
              why: Adding would suit metals on opposite sides of silver. Both of these lie below it.
            - value: '[a + b, -s]'
              why: That adds two gaps measured from the same reference, and oxidizes the less active metal.
        verify: 'ex = 0.80 - a; ez = 0.80 - b; near(answer[1], answer[2] > 0 ? ez - ex : ex - ez)'
        steps:
          - title: Place both metals relative to silver
            text: |
              A cell potential is the cathode's reduction potential minus the anode's. So X lies @{a} V below silver, and Z lies @{b} V below it.
          - title: Choose the anode
            text: |
              @{s > 0 ? "X" : "Z"} has the lower reduction potential. It gives up electrons more readily, so it is oxidized.
          - title: Find the gap between the two
            text: |
              Silver's own potential cancels in the difference.
              $$@{fix(max(a, b), 2)} - @{fix(min(a, b), 2)} = @{fix(E, 2)}\ \text{V}$$
        takeaway: Potentials are positions on one scale, and a cell measures the gap between two of them.
      - id: charge-from-cells-in-series
        title: Two cells that share a current
        skill: 6
        kind: chain
        variants:
          - {ag: 3.24, salt: In₂(SO₄)₃, el: In, M: 114.8, z: 3}
          - {ag: 5.40, salt: CuSO₄, el: Cu, M: 63.55, z: 2}
          - {ag: 2.16, salt: Pb(NO₃)₂, el: Pb, M: 207.2, z: 2}
        let:
          n: ag / 107.9
        prompt: |
          The same current passes for the same time through solutions of AgNO₃ and @{salt}. In each cell, the only reduction is of the metal ion. If @{ag} g of Ag (107.9 g/mol) is deposited, what mass of @{el} (@{M} g/mol) is deposited?
        choice:
          show: '@{sig(it, 3)} g'
          right: {value: n / z * M}
          wrong:
            - value: n * M
              why: Equal charges mean equal moles of electrons, not equal moles of metal.
            - value: n * z * M
              why: That multiplies by the ion's charge. An ion that needs more electrons yields fewer atoms.
            - value: ag / z
              why: That divides the mass of silver by @{z}. The ratio applies to moles, and the two metals differ in molar mass.
        verify: near(answer / M * z * 96485, ag / 107.9 * 96485)
        steps:
          - title: Let the silver count the electrons
            text: |
              Each Ag⁺ takes one electron, so the moles of electrons through either cell are
              $$\frac{@{ag}}{107.9} \approx @{sig(n, 3)}\ \text{mol}$$
          - title: Find how many the other ion needs
            text: |
              To balance the anions in @{salt}, each @{el} ion has a charge of $+@{z}$. It takes @{z} electrons to deposit one atom.
          - title: Convert to a mass
            text: |
              Divide the electrons by @{z} for moles of @{el}, then use its molar mass.
              $$\frac{@{sig(n, 3)}}{@{z}} \times @{M} \approx @{sig(n / z * M, 3)}\ \text{g}$$
        takeaway: Cells that share a current share moles of electrons, and each ion's charge does the rest.
      - id: free-energy-from-potentials
        title: Free energy from reduction potentials
        skill: 5
        kind: chain
        variants:
          - {A: Al, Ea: -1.66, C: Ni, Ec: -0.25}
          - {A: Cr, Ea: -0.74, C: Cu, Ec: 0.34}
          - {A: Cr, Ea: -0.74, C: Sn, Ec: -0.14}
        let:
          E: Ec - Ea
        prompt: |
          2 @{A} + 3 @{C}²⁺ → 2 @{A}³⁺ + 3 @{C}

          What is $\Delta G^\circ$ for this reaction as written? Faraday's constant is 96,485 C per mole of electrons.

          | Half-reaction | $E^\circ$ (V) |
          |---|---|
          | @{A}³⁺ + 3 e⁻ → @{A} | $@{Ea}$ |
          | @{C}²⁺ + 2 e⁻ → @{C} | $@{Ec}$ |
        choice:
          show: '@{it > 0 ? "+" : "−"}@{commas(abs(it))} kJ/mol'
          right: {value: -6 * 96.485 * E}
          wrong:
            - value: -6 * 96.485 * (3 * Ec - 2 * Ea)
              why: That multiplies the potentials by the coefficients. A potential is energy per unit of charge and does not scale.
            - value: -3 * 96.485 * E
              why: That uses the three electrons of one @{A} atom. The equation oxidizes two atoms.
            - value: -6 * 96.485 * (Ec + Ea)
              why: That adds the two reduction potentials, but the @{A} half-reaction runs in reverse.
        verify: near(answer, 3 * (-2 * 96.485 * Ec) - 2 * (-3 * 96.485 * Ea))
        steps:
          - title: Find the cell potential
            text: |
              @{C}²⁺ is reduced and @{A} is oxidized. Take cathode minus anode, with no multipliers.
              $$E^\circ = @{Ec} - (@{Ea}) = @{fix(E, 2)}\ \text{V}$$
          - title: Count the electrons in the balanced equation
            text: |
              Two @{A} atoms lose three each, and three @{C}²⁺ ions gain two each. These are the same six electrons, so $n = 6$.
          - title: Convert the potential to a free energy
            text: |
              A volt is a joule per coulomb, so divide $-nFE^\circ$ by 1000 for kilojoules.
              $$\begin{aligned} \Delta G^\circ &= -\frac{(6)(96{,}485)(@{fix(E, 2)})}{1000} \\ &\approx @{fix(-6 * 96.485 * E, 0)}\ \text{kJ/mol} \end{aligned}$$
        takeaway: Coefficients change the number of electrons, never the potential.
      - id: concentration-cell
        title: A cell with the same metal on both sides
        skill: 4
        kind: chain
        prompt: |
          Two copper electrodes are joined by a wire. One stands in 0.010 M CuSO₄ and the other in 1.0 M CuSO₄, and a salt bridge links the solutions. What happens to the electrode in the **0.010 M** solution?
        choice:
          right: It loses mass, as electrons leave it through the wire
          wrong:
            - text: It gains mass, as electrons reach it through the wire
              why: Plating copper there would make the dilute side more dilute, which is away from equilibrium.
            - text: It loses mass, as electrons reach it through the wire
              why: An electrode dissolves by giving up electrons. Arriving electrons would deposit copper.
            - text: It stays the same, as the standard cell potential is zero
              why: The standard potential is zero, but it applies only when both solutions are 1 M.
        steps:
          - title: Decide where equilibrium lies
            text: |
              The half-cells are alike except in concentration. The cell will run in the direction that brings the two concentrations together.
          - title: Find the half-reaction that the dilute side needs
            text: |
              Its concentration of Cu²⁺ must rise, and the only source is the electrode.
              $$\ce{Cu(s) -> Cu^2+ + 2e-}$$
          - title: Follow the mass and the electrons
            text: |
              That electrode is the anode and slowly dissolves. Its electrons pass through the wire and plate copper out of the 1.0 M solution.
        takeaway: In a concentration cell of a metal and its ion, the dilute side is the anode.
      - id: nonstandard-voltage
        title: A cell with both solutions diluted
        skill: 5
        kind: chain
        variants:
          - {z: 0.10, g: 0.10, key: low, verdict: 'That is above 1, so the cell is nearer to equilibrium than the standard cell, and its voltage is lower.'}
          - {z: 0.010, g: 0.50, key: high, verdict: 'That is below 1, so the cell is farther from equilibrium than the standard cell, and its voltage is higher.'}
          - {z: 0.040, g: 0.20, key: same, verdict: 'That is the same quotient as in the standard cell, so the voltage is the same too.'}
        prompt: |
          $$\ce{Zn + 2Ag+ -> Zn^2+ + 2Ag}$$
          A galvanic cell with solid zinc and silver electrodes has $E^\circ = 1.56$ V at 25 °C. What is its potential at 25 °C when [Zn²⁺] is @{z} M and [Ag⁺] is @{g} M? Assume ideal solutions.
        choice:
          pick: key
          options:
            - id: high
              text: Above 1.56 V, because $Q < 1$
              why: Diluting Zn²⁺ alone would do that, but [Ag⁺] is lower too, and it is squared in the denominator.
            - id: low
              text: Below 1.56 V, because $Q > 1$
              why: Diluting Ag⁺ alone would do that, but the lower [Zn²⁺] brings $Q$ to @{z / g^2}.
            - id: same
              text: Equal to 1.56 V, because $Q = 1$
              why: The two dilutions cancel only if [Zn²⁺] equals the square of [Ag⁺]. Here $Q$ is @{z / g^2}.
            - id: up
              text: Above 1.56 V, because $Q > 1$
              why: A quotient above 1 would put the cell nearer to equilibrium, which lowers the voltage.
        verify: 'E = (0.80 + 0.0592 * log10(g)) - (-0.76 + 0.0296 * log10(z)); answer == (near(E, 1.56) ? "same" : E > 1.56 ? "high" : "low")'
        steps:
          - title: Write the reaction quotient
            text: |
              The two metals are solids and are left out. Silver's coefficient becomes a power.
              $$Q = \frac{[\text{Zn}^{2+}]}{[\text{Ag}^+]^2}$$
          - title: Evaluate it for this cell
            text: |
              The two dilutions push $Q$ in opposite directions, so only the numbers can settle it.
              $$Q = \frac{@{z}}{(@{g})^2} = @{z / g^2}$$
          - title: Compare with the standard cell
            text: |
              @{verdict} The voltage would reach zero only when $Q$ had grown to the reaction's enormous $K$.
        takeaway: To compare a cell with its standard potential, compare Q with 1.
