skills:
  - Move among grams, moles and numbers of particles
  - Get empirical and molecular formulas from composition
  - Balance an equation with whole numbers
  - Find yields and leftovers from a limiting reactant
  - Predict a precipitate and write its net ionic equation
  - Use molarity to find the volume of solution needed
lessons:
  - id: moles-and-formulas
    title: Moles and Formulas
    cards:
      - title: Counting by weighing
        text: |
          A **mole** is $6.022 \times 10^{23}$ particles, and the **molar mass**, $M$, is the mass of one mole in grams. Every conversion passes through moles.
          $$n = \frac{m}{M}$$
          For 11.0 g of CO₂ (44.0 g/mol), $n = 11.0/44.0 = 0.250$ mol, which is $1.51 \times 10^{23}$ molecules. Subscripts are mole ratios too, so the sample holds 0.500 mol of O atoms.
      - title: From percents to a formula
        text: |
          An **empirical formula** is the simplest ratio of atoms. Imagine 100 g, turn each element's mass into moles, and divide by the smallest amount. If a ratio ends near .5, .33 or .25, multiply them all by 2, 3 or 4.

          A compound that is 30.4% N and 69.6% O has 2.17 mol of N to 4.35 mol of O, so it is NO₂ (46 g/mol).

          The **molecular formula** is a whole multiple of that. A molar mass of 92 g/mol would mean N₂O₄.
      - title: Analysis by burning
        text: |
          When a compound burns in excess oxygen, each of its C atoms ends up in one CO₂, and each **pair** of its H atoms in one H₂O. So 0.10 mol of CO₂ and 0.15 mol of H₂O came from 0.10 mol of C and 0.30 mol of H.

          The products' oxygen comes partly from the gas supply. Find the compound's own oxygen by subtracting the masses of C and H from the sample's mass.
    problems:
      - id: molecules-in-tablet
        title: Molecules in a tablet
        skill: 1
        variants:
          - {drug: aspirin, M: 180.2, mg: 325}
          - {drug: caffeine, M: 194.2, mg: 100}
          - {drug: ibuprofen, M: 206.3, mg: 400}
        let:
          n: mg / 1000 / M
        prompt: |
          A tablet contains @{mg} mg of @{drug} (@{M} g/mol). How many molecules of @{drug} is that? Avogadro's number is $6.022 \times 10^{23}\ \text{mol}^{-1}$.
        choice:
          show: '@{sci(it, 3)}'
          right: {value: n * 6.022e23}
          wrong:
            - value: n * 6.022e26
              why: That treats @{mg} mg as @{mg} g. The molar mass is in grams.
            - value: mg / 1000 * 6.022e23
              why: That multiplies grams by Avogadro's number, which counts the particles in a mole, not in a gram.
            - value: mg / 1000 * M * 6.022e23
              why: That multiplies by the molar mass. Heavier molecules mean fewer of them in a given mass.
        verify: near(answer * M * 1.66054e-21, mg, 0.001)
        steps:
          - title: Match the mass unit to the molar mass
            text: |
              A milligram is a thousandth of a gram, so the tablet holds @{fix(mg / 1000, 3)} g of @{drug}.
          - title: Find the amount in moles
            text: |
              Each mole weighs @{M} g, so this is a small fraction of a mole.
              $$n = \frac{@{fix(mg / 1000, 3)}}{@{M}} = @{sci(n, 4)}\ \text{mol}$$
          - title: Count the molecules
            text: |
              Every mole holds Avogadro's number of them.
              $$\begin{aligned} N &= n \times 6.022 \times 10^{23} \\ &= @{sci(n * 6.022e23, 3)} \end{aligned}$$
        takeaway: To get from a mass to a count, convert to grams, then to moles, then to particles.
      - id: same-hydrogen-count
        title: Matching the hydrogen in two samples
        skill: 1
        kind: chain
        variants:
          - {A: H₂O, MA: 18.02, a: 2, m: 9.00, B: CH₄, MB: 16.04, b: 4}
          - {A: NH₃, MA: 17.03, a: 3, m: 12.0, B: C₂H₆, MB: 30.07, b: 6}
          - {A: C₃H₈, MA: 44.10, a: 8, m: 5.50, B: H₂O, MB: 18.02, b: 2}
        let:
          h: m / MA * a
        prompt: |
          What mass of @{B} (@{MB} g/mol) contains as many hydrogen atoms as @{m} g of @{A} (@{MA} g/mol)?
        number:
          answer: h / b * MB
          significant: 3
          unit: g
          slips:
            - value: m / MA * MB
              why: That matches the numbers of molecules, but one kind has @{a} H atoms and the other has @{b}.
            - value: h * MB
              why: That takes a whole molecule of @{B} for each H atom. Each one supplies @{b}.
        verify: near(answer * (b * 1.008 / MB), m * (a * 1.008 / MA))
        steps:
          - title: Count the hydrogen in the known sample
            text: |
              Equal moles mean equal numbers of atoms, so Avogadro's number is not needed. Each @{A} has @{a} H atoms.
              $$n_\text{H} = @{a} \times \frac{@{m}}{@{MA}} = @{sig(h, 4)}\ \text{mol}$$
          - title: Find how much of the other compound holds that many
            text: |
              Each @{B} carries @{b} H atoms.
              $$n = \frac{@{sig(h, 4)}}{@{b}} = @{sig(h / b, 4)}\ \text{mol}$$
          - title: Weigh out that amount
            text: |
              Use the molar mass of the whole @{B} molecule.
              $$@{sig(h / b, 4)} \times @{MB} = @{sig(h / b * MB, 3)}\ \text{g}$$
        takeaway: Compare numbers of atoms in moles, using each formula's subscript on the way in and on the way out.
      - id: formula-from-percents
        title: A salt's formula from its composition
        skill: 2
        variants:
          - {A: Na, MA: 22.99, pa: 29.08, B: S, MB: 32.06, pb: 40.56, po: 30.36, k: 3, f: Na₂S₂O₃, up: NaSO₂, half: NaSO₃, grams: Na₃S₄O₃}
          - {A: K, MA: 39.10, pa: 26.58, B: Cr, MB: 52.00, pb: 35.35, po: 38.07, k: 7, f: K₂Cr₂O₇, up: KCrO₄, half: KCrO₇, grams: K₃Cr₄O₄}
          - {A: Na, MA: 22.99, pa: 25.24, B: Si, MB: 28.09, pb: 30.84, po: 43.92, k: 5, f: Na₂Si₂O₅, up: NaSiO₃, half: NaSiO₅, grams: Na₃Si₃O₄}
        prompt: |
          What is the empirical formula of a compound with this composition?

          | Element | Mass percent | Molar mass (g/mol) |
          |---|---|---|
          | @{A} | @{pa} | @{MA} |
          | @{B} | @{pb} | @{MB} |
          | O | @{po} | 16.00 |
        choice:
          right: {value: '[2, 2, k]', text: '@{f}'}
          wrong:
            - value: '[1, 1, (k + 1) / 2]'
              text: '@{up}'
              why: That rounds @{k / 2} up. The data are far too precise for a half to be an error.
            - value: '[1, 1, k]'
              text: '@{half}'
              why: That doubles only the oxygen. All three amounts must be doubled to keep their ratio.
            - value: round([pa, pb, po] / 10)
              text: '@{grams}'
              why: That follows the ratio of the masses, but subscripts count atoms.
        verify: 'w = answer .* [MA, MB, 16]; near(100 * w / sum(w), [pa, pb, po], 0.002)'
        steps:
          - title: Find the moles of each element in 100 g
            text: |
              In 100 g, each percent is a mass in grams.
              $$n_\text{@{A}} = \frac{@{pa}}{@{MA}} = @{sig(pa / MA, 4)}\ \text{mol}$$
              $$n_\text{@{B}} = \frac{@{pb}}{@{MB}} = @{sig(pb / MB, 4)}\ \text{mol}$$
              $$n_\text{O} = \frac{@{po}}{16.00} = @{sig(po / 16, 4)}\ \text{mol}$$
          - title: Compare each amount with the smallest
            text: |
              @{A} and @{B} are one to one. For oxygen,
              $$\frac{@{sig(po / 16, 4)}}{@{sig(pa / MA, 4)}} = @{fix(po / 16 / (pa / MA), 2)}$$
          - title: Clear the fraction
            text: |
              A formula cannot hold half an atom, so double all three numbers to get @{f}.
        takeaway: When a mole ratio ends in a half, double every subscript rather than rounding.
      - id: molecular-formula-of-hydrocarbon
        title: From composition to a whole molecule
        skill: 2
        kind: chain
        variants:
          - {p: 83.62, M: 86, c: 3, h: 7, emp: C₃H₇, f: C₆H₁₄}
          - {p: 90.50, M: 106, c: 4, h: 5, emp: C₄H₅, f: C₈H₁₀}
          - {p: 89.94, M: 120, c: 3, h: 4, emp: C₃H₄, f: C₉H₁₂}
        let:
          nC: p / 12.01
          nH: (100 - p) / 1.008
          E: 12.01 * c + 1.008 * h
          k: round(M / E)
        prompt: |
          A compound of only carbon and hydrogen is @{p}% carbon by mass, and its molar mass is about @{M} g/mol. How many hydrogen atoms are in one molecule? (C is 12.01 g/mol and H is 1.008 g/mol.)
        number:
          answer: k * h
          slips:
            - value: h
              why: That is the count in the empirical formula, which weighs only @{fix(E, 0)} g/mol.
            - value: k * c
              why: That is the number of carbon atoms.
        verify: abs(answer * 1.008 / M - (1 - p / 100)) < 0.002
        steps:
          - title: Find the moles of each element in 100 g
            text: |
              Whatever is not carbon is hydrogen.
              $$n_\text{C} = \frac{@{p}}{12.01} = @{sig(nC, 4)}\ \text{mol}$$
              $$n_\text{H} = \frac{@{fix(100 - p, 2)}}{1.008} = @{sig(nH, 4)}\ \text{mol}$$
          - title: Reduce them to a ratio of whole numbers
            text: |
              There are $@{sig(nH, 4)}/@{sig(nC, 4)} = @{fix(nH / nC, 2)}$ H atoms for each C. Multiplying by @{c} clears the fraction and gives @{emp}.
          - title: See how many of those units make a molecule
            text: |
              One @{emp} unit weighs @{fix(E, 1)} g/mol.
              $$\frac{@{M}}{@{fix(E, 1)}} \approx @{k}$$
              The molecule is @{f}, with @{k * h} hydrogen atoms.
        takeaway: Composition gives only a ratio of atoms, and the molar mass says how many times it repeats.
      - id: combustion-analysis
        title: A formula from combustion products
        skill: 2
        kind: chain
        variants:
          - {m: 0.902, cd: 1.982, w: 1.082, c: 3, h: 8}
          - {m: 1.250, cd: 2.969, w: 1.519, c: 4, h: 10}
          - {m: 0.921, cd: 1.760, w: 1.081, c: 2, h: 6}
        let:
          nC: cd / 44.01
          nH: 2 * w / 18.02
          mC: round(12.01 * nC, 3)
          mH: round(1.008 * nH, 3)
          nO: (m - mC - mH) / 16
        prompt: |
          Burning @{m} g of a compound of C, H and O in excess oxygen gives @{cd} g of CO₂ and @{w} g of H₂O. What is its empirical formula?

          In g/mol, C is 12.01, H is 1.008, O is 16.00, CO₂ is 44.01 and H₂O is 18.02.
        choice:
          right:
            value: '[c, h, 1]'
            text: '$\text{C}_{@{c}}\text{H}_{@{h}}\text{O}$'
          wrong:
            - value: '[c, h / 2, 1]'
              text: '$\text{C}_{@{c}}\text{H}_{@{h / 2}}\text{O}$'
              why: That uses the moles of water as the moles of H. Each H₂O holds two H atoms.
            - value: '[c, h, 2 * c + h / 2]'
              text: '$\text{C}_{@{c}}\text{H}_{@{h}}\text{O}_{@{2 * c + h / 2}}$'
              why: That credits the compound with all the oxygen in the products. Most of it came from the O₂.
            - value: '[2 * c, 2 * h, 1]'
              text: '$\text{C}_{@{2 * c}}\text{H}_{@{2 * h}}\text{O}$'
              why: That divides the oxygen's mass by 32.00. A formula counts O atoms, not O₂ molecules.
        verify: 'n = m / (answer * [12.01, 1.008, 16]); near(n * answer[1] * 44.01, cd, 0.003) and near(n * answer[2] * 9.01, w, 0.003)'
        steps:
          - title: Trace the carbon and hydrogen into the products
            text: |
              Each CO₂ holds one of the sample's C atoms, and each H₂O holds two of its H atoms.
              $$n_\text{C} = \frac{@{cd}}{44.01} = @{sig(nC, 4)}\ \text{mol}$$
              $$n_\text{H} = 2 \times \frac{@{w}}{18.02} = @{sig(nH, 4)}\ \text{mol}$$
          - title: Find the mass that they leave unexplained
            text: |
              Those amounts weigh @{fix(mC, 3)} g and @{fix(mH, 3)} g. The rest of the sample was oxygen.
              $$@{m} - @{fix(mC, 3)} - @{fix(mH, 3)} = @{fix(16 * nO, 3)}\ \text{g}$$
          - title: Put the oxygen in moles of atoms
            text: |
              It has to be in the same unit as the other two before they can be compared.
              $$n_\text{O} = \frac{@{fix(16 * nO, 3)}}{16.00} = @{sig(nO, 3)}\ \text{mol}$$
          - title: Divide by the smallest amount
            text: |
              For each O atom there are $@{sig(nC, 4)}/@{sig(nO, 3)} \approx @{c}$ C atoms and $@{sig(nH, 4)}/@{sig(nO, 3)} \approx @{h}$ H atoms.
        takeaway: In combustion analysis, get C and H from the products and O by difference in mass.
  - id: equations-and-yield
    title: Equations and Yield
    cards:
      - title: Balancing conserves atoms
        text: |
          A reaction only rearranges atoms, so each element must have the same count on both sides. Change **coefficients**, never subscripts. Start with elements that appear in one substance on each side, and leave a free element for last.

          To burn C₃H₈, its carbon needs 3 CO₂ and its hydrogen needs 4 H₂O. Those hold 10 O atoms.
          $$\ce{C3H8 + 5O2 -> 3CO2 + 4H2O}$$
          A formula with no number in front has a coefficient of 1.
      - title: The limiting reactant sets the yield
        text: |
          Coefficients compare **moles**, not grams. Divide each reactant's moles by its coefficient. The smallest result marks the **limiting reactant**, which runs out first.
          $$\ce{2H2 + O2 -> 2H2O}$$
          With 5 mol of H₂ and 3 mol of O₂, the results are 2.5 and 3, so H₂ limits. The reaction makes 5 mol of water, uses 2.5 mol of O₂ and leaves 0.5 mol of it.
      - title: Real reactions fall short
        text: |
          The **theoretical yield** is the product expected if all of the limiting reactant is converted. The **percent yield** compares what is really collected with that. Collecting 18 g out of a possible 24 g is a yield of
          $$\frac{18}{24} = 75\%$$
          To end up with 30 g from the same process, you must plan for $30/0.75 = 40$ g.
    problems:
      - id: sum-of-coefficients
        title: Balancing a reaction with water
        skill: 3
        variants:
          - {R: Ca₃P₂, P: Ca(OH)₂, Q: PH₃, X: Ca, Y: P, w: 6, p: 3, q: 2, hp: 2, hq: 3, ones: 1}
          - {R: PCl₅, P: H₃PO₄, Q: HCl, X: P, Y: Cl, w: 4, p: 1, q: 5, hp: 3, hq: 1, ones: 2}
          - {R: Al₄C₃, P: Al(OH)₃, Q: CH₄, X: Al, Y: C, w: 12, p: 4, q: 3, hp: 3, hq: 4, ones: 1}
        prompt: |
          Balance this equation with the smallest whole numbers.

          @{R} + H₂O → @{P} + @{Q}

          What is the sum of all four coefficients?
        number:
          answer: 1 + w + p + q
          slips:
            - value: 1 + w + p + q - ones
              why: A coefficient of 1 is not written, but it still counts in the sum.
            - value: 1 + 2 * w + p + q
              why: That takes one water for each H atom needed. Each H₂O supplies two.
        verify: 2 * (answer - 1 - p - q) == p * hp + q * hq
        steps:
          - title: Start with the elements that appear once on each side
            text: |
              One @{R} has @{p} @{X} and @{q} @{Y}, so it gives @{p} @{P} and @{q} @{Q}.
          - title: Let the oxygen fix the water
            text: |
              The products now hold @{w} O atoms. Water is their only source, so it takes @{w} H₂O.
          - title: Check the hydrogen, then add
            text: |
              The left has @{2 * w} H atoms, and the right has $@{p} \times @{hp} + @{q} \times @{hq} = @{2 * w}$. The equation balances.
              $$1 + @{w} + @{p} + @{q} = @{1 + w + p + q}$$
        takeaway: Leave the element that appears in the most substances for last, and use it as a check.
      - id: oxygen-demand-of-fuels
        title: The oxygen that four fuels need
        skill: 3
        prompt: |
          One mole of each fuel burns completely to CO₂ and H₂O. Order the fuels by the amount of O₂ used, **least** first.
        order:
          - text: CH₃OH
            why: Its products hold four O atoms and it supplies one itself, so it needs 1.5 mol.
          - text: CH₄
            why: It gives the same products as CH₃OH but brings no oxygen, so it needs 2 mol.
          - text: C₂H₂
            why: Two CO₂ and one H₂O hold five O atoms, which is 2.5 mol.
          - text: C₂H₅OH
            why: Two CO₂ and three H₂O hold seven O atoms. Six come from O₂, which is 3 mol.
        verify: 'need(c, h, o) = c + h / 4 - o / 2; need(1, 4, 1) < need(1, 4, 0) and need(1, 4, 0) < need(2, 2, 0) and need(2, 2, 0) < need(2, 6, 1)'
        steps:
          - title: Balance the carbon and hydrogen of each fuel
            text: |
              Each C makes one CO₂, and every two H make one H₂O.

              | Fuel | CO₂ | H₂O | O atoms |
              |---|---|---|---|
              | CH₃OH | 1 | 2 | 4 |
              | CH₄ | 1 | 2 | 4 |
              | C₂H₂ | 2 | 1 | 5 |
              | C₂H₅OH | 2 | 3 | 7 |
          - title: Subtract the oxygen already in the fuel
            text: |
              Each alcohol brings one O atom. Down the table, that leaves 3, 4, 5 and 6 atoms for the O₂ to supply.
          - title: Pair the atoms into molecules
            text: |
              Halving gives 1.5, 2, 2.5 and 3 mol of O₂ for each mole of fuel.
        takeaway: Oxygen inside a fuel reduces the O₂ needed to burn it.
      - id: iron-from-ore
        title: The most iron from two reactants
        skill: 4
        kind: chain
        variants:
          - {a: 80.0, b: 35.0}
          - {a: 48.0, b: 30.0}
          - {a: 125, b: 56.0}
        let:
          na: a / 159.7
          nb: b / 28.01
          x: min(na, nb / 3)
          lim: 'na < nb / 3 ? "Fe₂O₃" : "CO"'
        prompt: |
          $$\ce{Fe2O3 + 3CO -> 2Fe + 3CO2}$$
          What is the greatest mass of iron (55.85 g/mol) that can be made from @{a} g of Fe₂O₃ (159.7 g/mol) and @{b} g of CO (28.01 g/mol)?
        number:
          answer: 2 * x * 55.85
          significant: 3
          unit: g
          slips:
            - value: 2 * max(na, nb / 3) * 55.85
              why: That uses up the reactant in excess, but the @{lim} runs out first.
            - value: x * 55.85
              why: That leaves out the coefficient of iron. Each Fe₂O₃ that reacts gives two Fe.
        verify: 'left = [a, b] - answer / 55.85 / 2 * [159.7, 3 * 28.01]; abs(min(left)) < 1e-6'
        steps:
          - title: Put both reactants in moles
            text: |
              The equation compares numbers of particles, so masses cannot be compared directly.
              $$n_{\text{Fe}_2\text{O}_3} = \frac{@{a}}{159.7} = @{sig(na, 4)}\ \text{mol}$$
              $$n_\text{CO} = \frac{@{b}}{28.01} = @{sig(nb, 4)}\ \text{mol}$$
          - title: See which runs out
            text: |
              Each Fe₂O₃ needs three CO, so there is enough CO for $@{sig(nb, 4)}/3 = @{sig(nb / 3, 4)}$ mol of oxide. That is @{na < nb / 3 ? "more" : "less"} than the oxide present, so @{lim} limits.
          - title: Convert the oxide that reacts into iron
            text: |
              The @{sig(x, 4)} mol of Fe₂O₃ that reacts gives twice as many moles of Fe.
              $$2 \times @{sig(x, 4)} \times 55.85 = @{sig(2 * x * 55.85, 3)}\ \text{g}$$
        takeaway: The limiting reactant has the fewest moles per coefficient, whatever its mass.
      - id: leftover-reactant
        title: What is left when a reaction stops
        skill: 4
        kind: chain
        variants:
          - {a: 12.0, b: 8.00}
          - {a: 18.0, b: 9.50}
          - {a: 7.50, b: 5.00}
        let:
          na: a / 24.31
          used: na / 3 * 28.02
        prompt: |
          $$\ce{3Mg + N2 -> Mg3N2}$$
          A sealed vessel holds @{a} g of Mg (24.31 g/mol) and @{b} g of N₂ (28.02 g/mol). It is heated until one reactant is used up. What remains besides the product?
        choice:
          show: '@{fix(it[1], 2)} g of @{it[2] == 1 ? "Mg" : "N₂"}'
          right: {value: '[b - used, 2]'}
          wrong:
            - value: '[used, 2]'
              why: That is the nitrogen that reacts, not the nitrogen that remains.
            - value: '[a - b, 1]'
              why: That subtracts one mass from the other, as if they reacted gram for gram.
            - value: '[a - b / 28.02 * 24.31, 1]'
              why: That pairs one Mg with each N₂. It takes three, so magnesium is the one that runs out.
        verify: answer[2] == 2 and near(a * 100.95 / 72.93 + answer[1], a + b)
        steps:
          - title: Count the moles of each reactant
            text: |
              There are $@{a}/24.31 = @{sig(na, 4)}$ mol of Mg and $@{b}/28.02 = @{sig(b / 28.02, 4)}$ mol of N₂.
          - title: Test whether all the magnesium can react
            text: |
              It would need $@{sig(na, 4)}/3 = @{sig(na / 3, 4)}$ mol of N₂, and more than that is present. So Mg limits, although it leads in both grams and moles.
          - title: Subtract the nitrogen used from the supply
            text: |
              The reaction takes $@{sig(na / 3, 4)} \times 28.02 = @{fix(used, 2)}$ g of N₂.
              $$@{b} - @{fix(used, 2)} = @{fix(b - used, 2)}\ \text{g}$$
        takeaway: Use the limiting reactant to find how much of the other reacts, then subtract.
      - id: feed-for-two-stages
        title: Planning a two-stage synthesis
        skill: 4
        kind: chain
        variants:
          - {m: 150, y1: 90, y2: 80}
          - {m: 500, y1: 85, y2: 70}
          - {m: 240, y1: 95, y2: 60}
        let:
          n: m / 60.06
          ideal: 3 * n * 2.016
          y: y1 * y2 / 10000
        prompt: |
          Urea, CO(NH₂)₂, is made in two stages, with yields of @{y1}% and @{y2}%.
          $$\ce{N2 + 3H2 -> 2NH3}$$
          $$\begin{gathered} \ce{2NH3 + CO2} \\ \ce{-> CO(NH2)2 + H2O} \end{gathered}$$
          With N₂ and CO₂ in excess and nothing recycled, what mass of H₂ (2.016 g/mol) is needed to obtain @{m} g of urea (60.06 g/mol)?
        number:
          answer: ideal / y
          significant: 3
          unit: g
          slips:
            - value: ideal
              why: That would be enough only if both stages had a yield of 100%.
            - value: ideal * y
              why: That multiplies by the yields. Losses mean that more hydrogen is needed, not less.
            - value: ideal / ((y1 + y2) / 200)
              why: That averages the yields. The second loss acts on what survives the first, so they multiply.
        verify: 'am = answer / 2.016 * 2 / 3 * y1 / 100; near(am / 2 * y2 / 100 * 60.06, m)'
        steps:
          - title: Link the product to the hydrogen through both equations
            text: |
              One urea needs two NH₃, and two NH₃ need three H₂. So each mole of urea takes three moles of H₂.
          - title: Find the hydrogen needed with no losses
            text: |
              The target is $@{m}/60.06 = @{sig(n, 4)}$ mol of urea.
              $$3 \times @{sig(n, 4)} \times 2.016 = @{sig(ideal, 4)}\ \text{g}$$
          - title: Combine the two yields
            text: |
              The second stage keeps @{y2}% of what the first delivers.
              $$@{fix(y1 / 100, 2)} \times @{fix(y2 / 100, 2)} = @{fix(y, 3)}$$
          - title: Scale up to cover the losses
            text: |
              Only that fraction of the hydrogen supplied leads to urea.
              $$m = \frac{@{sig(ideal, 4)}}{@{fix(y, 3)}} = @{sig(ideal / y, 3)}\ \text{g}$$
        takeaway: Yields of successive stages multiply, and working backward means dividing by them.
  - id: reactions-in-solution
    title: Reactions in Solution
    cards:
      - title: When two solutions make a solid
        text: |
          A dissolved salt exists as separate ions. When two solutions mix, each cation meets a new anion, and any insoluble pair **precipitates**.

          Nitrates and salts of Na⁺, K⁺ and NH₄⁺ are soluble. So are most chlorides and sulfates, apart from a few such as AgCl and BaSO₄. Most other carbonates, phosphates and hydroxides are insoluble.

          A **net ionic equation** leaves out the **spectator** ions that stay dissolved, and balances both atoms and charge. For MgCl₂ with NaOH, it is
          $$\ce{Mg^2+ + 2OH- -> Mg(OH)2(s)}$$
      - title: Molarity turns volume into moles
        text: |
          **Molarity**, written M, is moles of solute per liter of solution. For a concentration $c$,
          $$n = cV$$
          Liters give moles, and milliliters give millimoles (mmol). Diluting adds no solute, so $cV$ stays the same.

          How much 0.50 M NaOH precipitates the magnesium from 20 mL of 0.30 M MgCl₂? There is $20 \times 0.30 = 6.0$ mmol of Mg²⁺, which needs 12 mmol of OH⁻.
          $$V = \frac{12}{0.50} = 24\ \text{mL}$$
    problems:
      - id: predict-precipitates
        title: Four pairs of solutions
        skill: 5
        prompt: |
          Match each pair of dilute solutions to what happens on mixing.

          Among these ions, all nitrates and potassium salts are soluble. So are chlorides except that of silver, and sulfates except that of barium. Hydroxides of transition metals are insoluble.
        match:
          - left: BaCl₂ and CuSO₄
            right: A sulfate precipitates
            why: Ba²⁺ meets sulfate and forms BaSO₄, while CuCl₂ stays dissolved.
          - left: AgNO₃ and BaCl₂
            right: A chloride precipitates
            why: Ag⁺ meets chloride and forms AgCl, while Ba(NO₃)₂ stays dissolved.
          - left: CuSO₄ and KOH
            right: A copper compound precipitates
            why: Cu²⁺ meets hydroxide and forms Cu(OH)₂, while K₂SO₄ stays dissolved.
          - left: CuSO₄ and KCl
            right: Nothing precipitates
            why: CuCl₂ and K₂SO₄ are both soluble, so all four ions stay in solution.
        steps:
          - title: Pair each cation with the other solution's anion
            text: |
              The starting compounds are already dissolved, so only a new pairing can give a solid.

              | Mixed | New pairs |
              |---|---|
              | BaCl₂, CuSO₄ | BaSO₄, CuCl₂ |
              | AgNO₃, BaCl₂ | AgCl, Ba(NO₃)₂ |
              | CuSO₄, KOH | Cu(OH)₂, K₂SO₄ |
              | CuSO₄, KCl | CuCl₂, K₂SO₄ |
          - title: Cross out the soluble pairs
            text: |
              The rules make CuCl₂, Ba(NO₃)₂ and K₂SO₄ soluble, so their ions are spectators.
          - title: See what is left in each mixture
            text: |
              BaSO₄, AgCl and Cu(OH)₂ come out as solids. With CuSO₄ and KCl, every ion is a spectator and there is no net ionic equation.
        takeaway: Swap the partners, and look for a pair that the solubility rules call insoluble.
      - id: water-for-dilution
        title: How much water a dilution takes
        skill: 6
        variants:
          - {V: 40.0, c1: 1.50, c2: 0.250}
          - {V: 75.0, c1: 0.800, c2: 0.300}
          - {V: 25.0, c1: 2.00, c2: 0.125}
        let:
          n: V * c1
        prompt: |
          What volume of water must be **added** to @{V} mL of @{c1} M NaCl to dilute it to @{c2} M? Assume that the volumes add.
        number:
          answer: n / c2 - V
          significant: 3
          unit: mL
          slips:
            - value: n / c2
              why: That is the final volume, which includes the @{V} mL already there.
            - value: V * c2 / c1
              why: That turns the ratio of concentrations over. A weaker solution needs a larger volume.
        verify: near(V * (c1 - c2), answer * c2)
        steps:
          - title: Find the quantity that dilution leaves unchanged
            text: |
              Water brings no NaCl, so the amount of solute is fixed.
              $$n = @{V} \times @{c1} = @{fix(n, 1)}\ \text{mmol}$$
          - title: Find the volume that gives the new concentration
            text: |
              Each milliliter must end up with @{c2} mmol.
              $$V = \frac{@{fix(n, 1)}}{@{c2}} = @{fix(n / c2, 0)}\ \text{mL}$$
          - title: Allow for the liquid already present
            text: |
              The water only has to make up the difference.
              $$@{fix(n / c2, 0)} - @{V} = @{fix(n / c2 - V, 0)}\ \text{mL}$$
        takeaway: The dilution equation gives the final volume, not the volume of water to add.
      - id: phosphate-net-ionic
        title: The net ionic equation for a precipitate
        skill: 5
        prompt: |
          Solutions of CaCl₂ and Na₃PO₄ are mixed, and a white solid forms. Sodium salts are soluble. What is the net ionic equation?
        choice:
          right: 3 Ca²⁺ + 2 PO₄³⁻ → Ca₃(PO₄)₂
          wrong:
            - text: Ca²⁺ + PO₄³⁻ → CaPO₄
              why: The atoms balance, but the left has a charge of 1− and the solid must be neutral.
            - text: 2 Ca²⁺ + 3 PO₄³⁻ → Ca₂(PO₄)₃
              why: That uses each ion's own charge as its count, which sets 4+ against 9−.
            - text: 3 CaCl₂ + 2 PO₄³⁻ → Ca₃(PO₄)₂ + 6 Cl⁻
              why: Dissolved CaCl₂ is already separate ions, so its chloride is the same on both sides and cancels.
        steps:
          - title: List the particles present on mixing
            text: |
              Both salts are dissolved, so the mixture holds Ca²⁺, Cl⁻, Na⁺ and PO₄³⁻.
          - title: Identify the spectators
            text: |
              The new pairs are sodium chloride and calcium phosphate. NaCl is soluble, so Na⁺ and Cl⁻ do not change and are left out.
          - title: Combine the other ions into a neutral solid
            text: |
              Three 2+ ions cancel two 3− ions.
              $$\begin{gathered} \ce{3Ca^2+(aq) + 2PO4^3-(aq)} \\ \ce{-> Ca3(PO4)2(s)} \end{gathered}$$
        takeaway: A net ionic equation shows only the ions that change, balanced for charge as well as atoms.
      - id: acid-to-dissolve-metal
        title: The acid needed to dissolve a metal
        skill: 6
        kind: chain
        variants:
          - {m: 1.35, c: 0.600}
          - {m: 4.20, c: 1.25}
          - {m: 0.850, c: 2.00}
        let:
          n: m / 26.98
        prompt: |
          $$\begin{gathered} \ce{2Al + 3H2SO4} \\ \ce{-> Al2(SO4)3 + 3H2} \end{gathered}$$
          What is the least volume of @{c} M H₂SO₄ that can react with all of a @{m} g piece of aluminum (26.98 g/mol)?
        number:
          answer: 1500 * n / c
          significant: 3
          unit: mL
          slips:
            - value: 1000 * n / c
              why: That takes one H₂SO₄ for each Al. The equation has three for every two.
            - value: 1000 * n * 2 / 3 / c
              why: That turns the mole ratio over. More moles of acid are needed than of metal.
        verify: near(2 * c * answer / 1000, 3 * m / 26.98)
        steps:
          - title: Count the moles of metal
            text: |
              The equation can be used only once the mass is in moles.
              $$n_\text{Al} = \frac{@{m}}{26.98} = @{sig(n, 4)}\ \text{mol}$$
          - title: Cross to the acid with the coefficients
            text: |
              Every two Al use three H₂SO₄.
              $$\frac{3}{2} \times @{sig(n, 4)} = @{sig(1.5 * n, 4)}\ \text{mol}$$
          - title: Find the volume that holds that much acid
            text: |
              Each liter supplies @{c} mol.
              $$V = \frac{@{sig(1.5 * n, 4)}}{@{c}} = @{sig(1.5 * n / c, 3)}\ \text{L}$$
              That is @{sig(1500 * n / c, 3)} mL.
        takeaway: Go from grams to moles, across the equation, and out through the molarity to a volume.
      - id: base-after-antacid
        title: Finishing what an antacid started
        skill: 6
        kind: chain
        variants:
          - {m: 0.500, Va: 50.0, ca: 0.300, cb: 0.200}
          - {m: 0.750, Va: 40.0, ca: 0.600, cb: 0.250}
          - {m: 0.420, Va: 25.0, ca: 0.450, cb: 0.150}
        let:
          a: Va * ca
          t: 1000 * m / 100.09
        prompt: |
          A tablet containing @{m} g of CaCO₃ (100.09 g/mol) is dissolved in @{Va} mL of @{ca} M HCl, and the CO₂ is driven off.
          $$\begin{gathered} \ce{CaCO3 + 2HCl} \\ \ce{-> CaCl2 + H2O + CO2} \end{gathered}$$
          What volume of @{cb} M NaOH is then needed to neutralize the solution? NaOH and HCl react one to one.
        number:
          answer: (a - 2 * t) / cb
          significant: 3
          unit: mL
          slips:
            - value: (a - t) / cb
              why: That lets each CaCO₃ remove one HCl. It removes two.
            - value: 2 * t / cb
              why: That matches the base to the acid that the tablet has already used. The base reacts with what is left.
            - value: a / cb
              why: That neutralizes all of the original acid, as if the tablet had done nothing.
        verify: near(answer * cb / 1000 + 2 * m / 100.09, Va * ca / 1000)
        steps:
          - title: Count the acid at the start
            text: |
              The tablet and the NaOH will share this between them.
              $$@{Va} \times @{ca} = @{fix(a, 2)}\ \text{mmol}$$
          - title: Find the tablet's share
            text: |
              It holds $@{1000 * m}/100.09 = @{fix(t, 3)}$ mmol of CaCO₃, and each takes two HCl.
              $$2 \times @{fix(t, 3)} = @{fix(2 * t, 3)}\ \text{mmol}$$
          - title: Find the acid that survives
            text: |
              Only this part is left for the NaOH.
              $$@{fix(a, 2)} - @{fix(2 * t, 3)} = @{fix(a - 2 * t, 3)}\ \text{mmol}$$
          - title: Turn it into a volume of base
            text: |
              An equal amount of NaOH is needed, at @{cb} mmol in each milliliter.
              $$V = \frac{@{fix(a - 2 * t, 3)}}{@{cb}} = @{sig((a - 2 * t) / cb, 3)}\ \text{mL}$$
        takeaway: When two bases neutralize one acid, their shares add up to the acid's total.
