skills:
  - Move between mass, moles and numbers of particles
  - Link a mass spectrum to an average atomic mass
  - Get an empirical formula or a purity from masses
  - Write electron configurations and read photoelectron spectra
  - Explain periodic trends with Coulomb's law
  - Predict ion charges and formulas from valence electrons
lessons:
  - id: counting-by-mass
    title: Counting Atoms by Mass
    cards:
      - title: The mole links mass to number
        text: |
          A balance measures grams, but a formula counts atoms. The molar mass $M$ joins the two.
          $$n = \frac{m}{M}$$
          One mole is $6.022 \times 10^{23}$ particles. Subscripts are mole ratios, and a subscript outside parentheses multiplies everything inside.

          So 7.41 g of Ca(OH)₂ (74.1 g/mol) is 0.100 mol of the compound. It holds 0.200 mol of O atoms, which is $1.20 \times 10^{23}$ atoms.
      - title: From masses to a formula
        text: |
          An **empirical formula** is the smallest whole-number ratio of atoms. Turn each element's mass into moles, then divide by the smaller amount.

          An oxide holds 1.40 g of N and 2.40 g of O. That is 0.100 mol of N and 0.150 mol of O, or 1 to 1.5. Do not round a half away. Double both numbers to get N₂O₃.

          When a metal is heated to form its oxide, the mass gained is the oxygen.
      - title: Mixtures shift the percentages
        text: |
          A pure compound has a fixed percent by mass of each element. A mixture's percent lies **between** those of its components.

          To find a purity, measure something that only one component supplies and work back through moles. Suppose that 2.00 g of rock gives 0.0150 mol of CO₂, all from CaCO₃ (100 g/mol). It held 0.0150 mol, or 1.50 g, of CaCO₃.
          $$\frac{1.50\ \text{g}}{2.00\ \text{g}} = 75.0\%$$
    problems:
      - id: oxygen-atoms-in-salt
        title: Oxygen atoms in a weighed salt
        skill: 1
        variants:
          - {f: Ca(NO₃)₂, M: 164, m: 8.20, ions: 2, each: 3}
          - {f: Al₂(SO₄)₃, M: 342, m: 6.84, ions: 3, each: 4}
          - {f: Mg₃(PO₄)₂, M: 263, m: 2.63, ions: 2, each: 4}
        let:
          n: m / M
          k: ions * each
        prompt: |
          How many oxygen atoms are in @{m} g of @{f} (molar mass @{M} g/mol)? Avogadro's number is $6.022 \times 10^{23}\ \text{mol}^{-1}$.
        choice:
          show: '@{sci(it, 2)}'
          right: {value: n * k * 6.022e23}
          wrong:
            - value: n * 6.022e23
              why: That counts formula units, and each one holds @{k} oxygen atoms.
            - value: n * each * 6.022e23
              why: That counts the oxygen in one anion only. Each formula unit has @{ions} anions.
            - value: m / 16 * 6.022e23
              why: That divides the whole mass by 16 g/mol, as if the sample were all oxygen.
        verify: near(answer / 6.022e23 * 16 / m, ions * each * 16 / M)
        steps:
          - title: Turn the mass into moles of compound
            text: |
              The molar mass belongs to the whole formula unit.
              $$n = \frac{@{m}\ \text{g}}{@{M}\ \text{g/mol}} = @{sig(n, 3)}\ \text{mol}$$
          - title: Count the oxygen in each formula unit
            text: |
              There are @{ions} anions with @{each} O atoms each, so @{k} in all. The amount of O is
              $$@{k} \times @{sig(n, 3)} = @{sig(n * k, 3)}\ \text{mol}$$
          - title: Turn moles into atoms
            text: |
              Each mole of O holds Avogadro's number of atoms.
              $$\begin{aligned} N &= (@{sig(n * k, 3)})(6.022 \times 10^{23}) \\ &\approx @{sci(n * k * 6.022e23, 2)} \end{aligned}$$
        takeaway: Go from grams to moles of compound, then through the subscripts to moles of the atom.
      - id: nitrogen-in-fertilizers
        title: Nitrogen in equal masses of fertilizer
        skill: 1
        prompt: |
          A student weighs out 100 g of each compound. Order the samples from the **fewest** nitrogen atoms to the **most**.

          | Compound | Molar mass (g/mol) |
          |---|---|
          | NH₄Cl | 53.5 |
          | NH₄NO₃ | 80.0 |
          | NaNO₃ | 85.0 |
          | (NH₄)₂SO₄ | 132 |
        order:
          - text: NaNO₃
            why: It takes 85.0 g to supply one mole of N, more than any of the others.
          - text: (NH₄)₂SO₄
            why: It has the largest molar mass, but its two N atoms bring it down to 66 g per mole of N.
          - text: NH₄Cl
            why: It has one N atom, but in only 53.5 g, which beats 66 g.
          - text: NH₄NO₃
            why: Both of its ions hold nitrogen, so 40.0 g supplies a mole of N.
        verify: 14 / 85 < 28 / 132 and 28 / 132 < 14 / 53.5 and 14 / 53.5 < 28 / 80
        steps:
          - title: Count the N atoms in each formula
            text: |
              NaNO₃ and NH₄Cl have one each. (NH₄)₂SO₄ has two, and so does NH₄NO₃, with one in each ion.
          - title: Find the moles of N in each sample
            text: |
              Divide 100 g by the molar mass, then multiply by that count.

              | Compound | Moles of N |
              |---|---|
              | NaNO₃ | $100/85.0 = 1.18$ |
              | (NH₄)₂SO₄ | $200/132 \approx 1.52$ |
              | NH₄Cl | $100/53.5 = 1.87$ |
              | NH₄NO₃ | $200/80.0 = 2.50$ |
          - title: Compare the amounts
            text: |
              Avogadro's number would multiply all four alike, so the order of the moles is the order of the atoms.
        takeaway: Among equal masses, the subscript divided by the molar mass decides which holds the most of an atom.
      - id: metal-from-oxide
        title: Molar mass of an unknown metal
        skill: 1
        kind: chain
        variants:
          - {m: 5.20, mo: 7.60, name: chromium}
          - {m: 4.18, mo: 5.62, name: gallium}
          - {m: 3.60, mo: 5.52, name: scandium}
        let:
          nO: (mo - m) / 16
          nM: nO * 2 / 3
        prompt: |
          A @{m} g sample of a metal M reacts completely with oxygen to form @{mo} g of M₂O₃. What is the molar mass of M? The molar mass of O is 16.0 g/mol.
        number:
          answer: m / nM
          decimals: 1
          unit: g/mol
          slips:
            - value: m / nO
              why: That pairs one M with each O. The formula has only two M for every three O.
            - value: 2 * m / nM
              why: That is the mass of two moles of M. It comes from dividing by moles of oxide, or from using 32.0 g/mol for O atoms.
        verify: near(2 * answer / (2 * answer + 48), m / mo)
        steps:
          - title: Find how much oxygen was taken up
            text: |
              The gain in mass is all oxygen, the one element whose molar mass we know.
              $$n_\text{O} = \frac{@{mo} - @{m}}{16.0} = @{sig(nO, 3)}\ \text{mol}$$
          - title: Use the formula as a mole ratio
            text: |
              M₂O₃ has two metal atoms for every three oxygen atoms.
              $$n_\text{M} = \tfrac23(@{sig(nO, 3)}) = @{sig(nM, 3)}\ \text{mol}$$
          - title: Divide the metal's mass by its moles
            text: |
              Use the mass of the metal alone, not of the oxide.
              $$\frac{@{m}\ \text{g}}{@{sig(nM, 3)}\ \text{mol}} = @{fix(m / nM, 1)}\ \text{g/mol}$$
              That matches @{name}.
        takeaway: A known formula lets the moles of one element count the atoms of an unknown one.
      - id: vanadium-oxide
        title: A formula from crucible data
        skill: 3
        kind: chain
        variants:
          - {c: 21.40, cm: 23.44, co: 25.04, key: five, nv: 2, no: 5}
          - {c: 18.65, cm: 21.70, co: 23.14, key: three, nv: 2, no: 3}
          - {c: 24.10, cm: 26.65, co: 28.25, key: two, nv: 1, no: 2}
        let:
          a: (cm - c) / 50.9
          b: (co - cm) / 16
        prompt: |
          Vanadium is heated in a controlled supply of oxygen until it has all become a single oxide. What is the oxide's empirical formula? (V is 50.9 g/mol and O is 16.0 g/mol.)

          | Weighed | Mass (g) |
          |---|---|
          | Crucible | @{c} |
          | Crucible and metal | @{cm} |
          | Crucible and oxide | @{co} |
        choice:
          pick: key
          options:
            - id: one
              text: VO
              value: '1'
              why: That needs equal moles of V and O, but there is more O. Using grams, or 32.0 g/mol, undercounts the O atoms.
            - id: three
              text: V₂O₃
              value: '1.5'
              why: That needs 1.5 mol of O for each mole of V, and the mass gained gives @{fix(b / a, 1)}.
            - id: two
              text: VO₂
              value: '2'
              why: That rounds a ratio of @{fix(b / a, 1)} to 2. A half is cleared by doubling, not by rounding.
            - id: five
              text: V₂O₅
              value: '2.5'
              why: That is the most familiar oxide, but it needs 2.5 mol of O for each mole of V, and these data give @{fix(b / a, 1)}.
        verify: near((cm - c) * (50.9 + 16 * answer) / 50.9, co - c, 0.005)
        steps:
          - title: Get each element's mass by subtraction
            text: |
              The metal is $@{cm} - @{c} = @{fix(cm - c, 2)}$ g. The oxygen is the mass gained on heating, $@{co} - @{cm} = @{fix(co - cm, 2)}$ g.
          - title: Turn both masses into moles of atoms
            text: |
              A formula compares numbers of atoms, not grams.
              $$n_\text{V} = \frac{@{fix(cm - c, 2)}}{50.9} = @{sig(a, 3)}\ \text{mol}$$
              $$n_\text{O} = \frac{@{fix(co - cm, 2)}}{16.0} = @{sig(b, 3)}\ \text{mol}$$
          - title: Reduce to the smallest whole numbers
            text: |
              Divide by the smaller amount.
              $$\frac{@{sig(b, 3)}}{@{sig(a, 3)}} \approx @{fix(b / a, 1)}$$
              In whole numbers that is @{no} O for every @{nv} V.
        takeaway: Subtract to get each element's mass, convert to moles, and multiply away any simple fraction.
      - id: which-impurity
        title: Naming an impurity from a mass percent
        skill: 3
        kind: chain
        prompt: |
          Pure NaCl is 60.7% chlorine by mass. A sample of NaCl that holds one impurity is found to be 64.0% chlorine by mass. Which compound could the impurity be? (Cl is 35.45 g/mol.)
        choice:
          right: MgCl₂ (95.2 g/mol)
          wrong:
            - text: BaCl₂ (208.2 g/mol)
              why: It has two Cl atoms per formula unit, but barium is so heavy that they are only 34% of its mass.
            - text: KCl (74.6 g/mol)
              why: A heavier cation leaves chlorine a smaller share of the mass, 48%, so KCl would lower the result.
            - text: NaF (42.0 g/mol)
              why: A low molar mass does not help. NaF adds mass without adding any chlorine.
        steps:
          - title: Decide which way the impurity pulls
            text: |
              A mixture's percent is a weighted average of its components' percents. To lift 60.7% to 64.0%, the impurity must itself be more than 64.0% chlorine.
          - title: Find the percent of Cl in each chloride
            text: |
              Divide the mass of Cl in a mole by the molar mass.

              | Compound | Cl by mass |
              |---|---|
              | MgCl₂ | $70.9/95.2 = 74.5\%$ |
              | KCl | $35.45/74.6 = 47.5\%$ |
              | BaCl₂ | $70.9/208.2 = 34.1\%$ |
          - title: Compare with the measurement
            text: |
              Only MgCl₂ lies above 64.0%. The other two chlorides, and NaF with no chlorine at all, would drag the result below 60.7%.
        takeaway: An impurity pulls a mass percent toward its own value.
      - id: gypsum-purity
        title: Purity of a mineral from its loss on heating
        skill: 3
        kind: chain
        variants:
          - {m: 5.000, h1: 4.410, h2: 4.280}
          - {m: 6.000, h1: 5.150, h2: 4.920}
          - {m: 4.500, h1: 4.070, h2: 3.960}
        let:
          w: m - h2
          g: w / 36 * 172
        prompt: |
          A rock is a mixture of gypsum, CaSO₄·2H₂O (172 g/mol), and dry sand. A crushed sample is heated three times, which drives off only water (18.0 g/mol). What percent of the rock's mass is gypsum?

          | Sample | Mass (g) |
          |---|---|
          | Before heating | @{m} |
          | After heating 1 | @{h1} |
          | After heating 2 | @{h2} |
          | After heating 3 | @{h2} |
        choice:
          show: '@{fix(it, 0)}%'
          right: {value: 100 * g / m}
          wrong:
            - value: 100 * w / m
              why: That is the percent of water in the rock. The gypsum includes its CaSO₄ too.
            - value: 100 * (m - h1) / 36 * 172 / m
              why: That uses the mass after heating 1, when some water was still in the solid.
            - value: 100 * g / h2
              why: That divides by the mass of the dried residue. The gypsum was part of the original sample.
        verify: near(m * (1 - answer / 100) + m * answer / 100 * 136 / 172, h2)
        steps:
          - title: Choose the weighing at which all the water has gone
            text: |
              The mass stops changing at @{h2} g, so the water lost is
              $$@{m} - @{h2} = @{fix(w, 3)}\ \text{g}$$
          - title: Let the water count the gypsum
            text: |
              Each mole of gypsum releases two moles of water, and the sand releases none.
              $$n = \frac{@{fix(w, 3)}}{2 \times 18.0} = @{sig(w / 36, 3)}\ \text{mol}$$
          - title: Compare the gypsum's mass with the rock's
            text: |
              That amount weighs $@{sig(w / 36, 3)} \times 172 = @{fix(g, 2)}$ g, water included, so divide by the mass before heating.
              $$\frac{@{fix(g, 2)}}{@{m}} \approx @{fix(100 * g / m, 0)}\%$$
        takeaway: Heat to constant mass, then let the substance driven off count the component that supplied it.
  - id: reading-spectra
    title: Mass Spectra and Photoelectron Spectra
    cards:
      - title: A mass spectrum sorts isotopes
        text: |
          Isotopes share a number of protons but differ in neutrons. Each gives a peak whose **position** is its mass and whose **height** is proportional to its number of atoms.

          The average atomic mass weights each mass by its fraction of the total height. For the spectrum shown,
          $$\frac{72(85) + 28(87)}{72 + 28} \approx 85.6\ \text{amu}$$
          Working backward, the average lies 28% of the way from 85 to 87, so 28% of the atoms are the heavier kind.
        figures:
          - alt: A mass spectrum has a peak of height 72 at 85 amu and a peak of height 28 at 87 amu.
            plot: |
              x 83..89 "Mass (amu)" step=1
              y 0..100 "Abundance (%)" step=25
              axes height=110
              stem 85,72 87,28
      - title: Electron configurations
        text: |
          Electrons fill subshells in the order 1s, 2s, 2p, 3s, 3p, 4s, 3d, 4p. An s subshell holds 2, a p holds 6 and a d holds 10.

          A cation loses electrons from its **outermost shell** first, so 4s empties before 3d. Titanium, with 22 electrons, is [Ar] 4s² 3d², where [Ar] stands for argon's 18. The Ti²⁺ ion is [Ar] 3d².
      - title: A photoelectron spectrum sorts electrons
        text: |
          Each peak is one subshell. Its **height** is proportional to the number of electrons there, and its **position** is the energy needed to remove one. The energy axis usually runs backward, with 1s on the left.

          Here the heights are in the ratio 2 : 2 : 3, so the atom is 1s² 2s² 2p³, nitrogen. Oxygen's 1s peak lies at a higher energy than nitrogen's, since one more proton pulls on those electrons.
        figures:
          - alt: A photoelectron spectrum has equal peaks at 39.6 and 2.45 MJ/mol, and a peak one and a half times as tall at 1.40 MJ/mol.
            plot: |
              x 100..0.5 "Binding energy (MJ/mol)" log ticks=100,10,1
              y 0..4 "Electrons" step=1
              axes height=110
              stem 39.6,2 2.45,2 1.4,3
              text 39.6,2.6 "1s"
              text 2.6,2.6 "2s"
              text 1.4,3.6 "2p"
    problems:
      - id: average-from-intensities
        title: Atomic mass from relative intensities
        skill: 2
        variants:
          - {m1: 68.9, m2: 70.9, h1: 100, h2: 66, lo: 67}
          - {m1: 62.9, m2: 64.9, h1: 100, h2: 45, lo: 61}
          - {m1: 203.0, m2: 205.0, h1: 42, h2: 100, lo: 201}
        let:
          f: h2 / (h1 + h2)
          A: m1 * (1 - f) + m2 * f
        prompt: |
          An element's mass spectrum has two peaks, scaled so that the taller has a height of 100. The peak at @{m1} amu has a height of @{h1}, and the peak at @{m2} amu has a height of @{h2}. What is the average atomic mass?
        figures:
          - alt: A peak of height @{h1} stands at @{m1} amu and a peak of height @{h2} at @{m2} amu.
            plot: |
              x @{lo}..@{lo + 6} "Mass (amu)" step=1
              y 0..120 "Relative intensity" step=20
              axes height=130
              stem @{m1},@{h1} @{m2},@{h2}
        number:
          answer: A
          decimals: 1
          tolerance: 0.1
          unit: amu
          slips:
            - value: (m1 + m2) / 2
              why: That weights the two isotopes equally, but their peaks differ in height.
            - value: (m1 * h1 + m2 * h2) / 100
              why: That reads the heights as percents, but they add up to @{h1 + h2}, not 100.
        verify: near(h1 * (answer - m1), h2 * (m2 - answer))
        steps:
          - title: Turn the heights into fractions of all the atoms
            text: |
              The heights total @{h1 + h2}, so they are not yet percents. The heavier isotope's share is
              $$\frac{@{h2}}{@{h1 + h2}} \approx @{fix(f, 4)}$$
              That leaves @{fix(1 - f, 4)} for the lighter one.
          - title: Weight each mass by its fraction
            text: |
              Each isotope counts in proportion to how often it occurs.
              $$\begin{aligned} A &= (@{fix(1 - f, 4)})(@{m1}) \\ &\quad + (@{fix(f, 4)})(@{m2}) \\ &\approx @{fix(A, 1)}\ \text{amu} \end{aligned}$$
          - title: Check which way it leans
            text: |
              The average lies between the peaks and nearer the taller one, as a balance point should.
        takeaway: Divide each peak height by the sum of the heights before using it as an abundance.
      - id: transition-ion-configuration
        title: Configuration of a metal ion in a salt
        skill: 4
        kind: chain
        variants:
          - {el: cobalt, salt: CoF₃, Z: 27}
          - {el: iron, salt: FeCl₃, Z: 26}
          - {el: manganese, salt: MnF₃, Z: 25}
        let:
          d: Z - 20
        prompt: |
          The atomic number of @{el} is @{Z}, and that of argon is 18. What is the ground-state electron configuration of the @{el} ion in @{salt}?
        choice:
          right:
            value: '[0, d - 1]'
            text: '$[\text{Ar}]\,3d^{@{d - 1}}$'
          wrong:
            - value: '[2, d - 3]'
              text: '$[\text{Ar}]\,4s^2\,3d^{@{d - 3}}$'
              why: That takes all three electrons from 3d because it filled last. The outer 4s electrons leave first.
            - value: '[0, d]'
              text: '$[\text{Ar}]\,3d^{@{d}}$'
              why: That removes only the 4s pair, giving a 2+ ion. Three halide ions need a charge of 3+.
            - value: '[2, d + 3]'
              text: '$[\text{Ar}]\,4s^2\,3d^{@{d + 3}}$'
              why: That adds three electrons. A positive ion has lost them.
        verify: Z - 18 - sum(answer) == 3 and answer[1] == 0
        steps:
          - title: Get the ion's charge from the formula
            text: |
              @{salt} is neutral and has three halide ions of charge 1−, so the metal ion is 3+.
          - title: Write the neutral atom
            text: |
              Beyond the argon core there are $@{Z} - 18 = @{Z - 18}$ electrons, giving $[\text{Ar}]\,4s^2\,3d^{@{d}}$.
          - title: Remove electrons from the outside in
            text: |
              The two 4s electrons are in the outermost shell and go first. The third comes from 3d, which leaves $[\text{Ar}]\,3d^{@{d - 1}}$.
        takeaway: A transition metal loses its outer s electrons before any d electrons.
      - id: ion-from-pes
        title: From a photoelectron spectrum to an ion
        skill: 4
        kind: chain
        variants:
          - {a: 239, b: 22.7, c: 16.5, d: 2.05, f: 1.00, n: 4, key: m2, name: sulfur, move: gains 2 electrons to fill its third shell}
          - {a: 151, b: 12.1, c: 7.8, d: 1.09, f: 0.58, n: 1, key: p3, name: aluminum, move: loses all 3 and is left with a full second shell}
          - {a: 273, b: 26.8, c: 20.2, d: 2.44, f: 1.25, n: 5, key: m1, name: chlorine, move: gains 1 electron to fill its third shell}
        prompt: |
          The complete photoelectron spectrum of a neutral atom is shown. What is the charge of the monatomic ion that this element most often forms?
        figures:
          - alt: Five peaks stand at @{a}, @{b}, @{c}, @{d} and @{f} MJ/mol, with heights of 2, 2, 6, 2 and @{n}.
            plot: |
              x 500..0.3 "Binding energy (MJ/mol)" log ticks=100,10,1
              y 0..7 "Relative number of electrons" step=1
              stem @{a},2 @{b},2 @{c},6 @{d},2 @{f},@{n}
        choice:
          pick: key
          options:
            - id: p1
              text: 1+
              why: That needs a single valence electron. Both peaks on the right belong to the outer shell, which holds @{n + 2}.
            - id: p3
              text: 3+
              why: That suits a metal with three valence electrons. This atom has three shells, but @{n + 2} valence electrons.
            - id: m1
              text: 1−
              why: Gaining one electron completes an octet only for an atom with seven valence electrons, and this one has @{n + 2}.
            - id: m2
              text: 2−
              why: Gaining two electrons suits six valence electrons. The peak of height 6 is the inner 2p subshell, not the valence shell.
        verify: 'q = answer == "p1" ? 1 : answer == "p3" ? 3 : answer == "m1" ? -1 : -2; left = sum([2, 2, 6, 2, n]) - q; left == 10 or left == 18'
        steps:
          - title: Name the peaks, starting from the most tightly held
            text: |
              The highest binding energy belongs to the electrons nearest the nucleus. From left to right the peaks give
              $$1s^2\,2s^2\,2p^6\,3s^2\,3p^{@{n}}$$
              That is @{12 + n} electrons, so the element is @{name}.
          - title: Count the valence electrons
            text: |
              The two peaks of lowest energy, 3s and 3p, are the outer shell. They hold $2 + @{n} = @{n + 2}$ electrons.
          - title: Find the nearest noble-gas configuration
            text: |
              With @{n + 2} valence electrons, the atom @{move}.
        takeaway: The cluster of peaks at the lowest binding energies is the valence shell.
      - id: enriched-boron
        title: Two samples of one element
        skill: 2
        kind: chain
        prompt: |
          The chart summarizes the mass spectra of two samples of pure boron. Each sample has a mass of 1.00 g. Which statement about the numbers of atoms is correct?
        figures:
          - alt: Sample 1 is 20% boron-10 and 80% boron-11. Sample 2 is 90% boron-10 and 10% boron-11.
            plot: |
              categories "10" "11" title="Mass (amu)"
              y 0..100 "Abundance (%)" step=20
              bars 20 80 "Sample 1"
              bars 90 10 "Sample 2"
        choice:
          right: Sample 2 has more, since its average atomic mass is lower
          wrong:
            - text: Sample 1 has more, since its average atomic mass is higher
              why: Its atoms are heavier on average, so fewer of them are needed to make up 1.00 g.
            - text: Sample 2 has more, since most of its atoms have fewer protons
              why: Every boron atom has five protons. The lighter isotope has one neutron fewer.
            - text: They have equal numbers, since both are the same element
              why: The molar mass in the periodic table holds only for the natural mix of isotopes, and these two mixes differ.
        steps:
          - title: Find each sample's average atomic mass
            text: |
              Weight each isotope by its abundance in that sample, in amu.
              $$0.20 \times 10 + 0.80 \times 11 = 10.8$$
              $$0.90 \times 10 + 0.10 \times 11 = 10.1$$
          - title: Use each average as a molar mass
            text: |
              A mole of Sample 1 weighs 10.8 g, and a mole of Sample 2 weighs 10.1 g.
              $$n_1 = \frac{1.00}{10.8} = 0.0926\ \text{mol}$$
              $$n_2 = \frac{1.00}{10.1} = 0.0990\ \text{mol}$$
          - title: Trace the difference to the nucleus
            text: |
              Sample 2 has more atoms. Most of its nuclei have five neutrons rather than six, so more of them fit into a gram.
        takeaway: A molar mass depends on the mix of isotopes, and lighter atoms mean more atoms per gram.
      - id: heavy-isotope-moles
        title: How much of one isotope a sample holds
        skill: 2
        kind: chain
        variants:
          - {el: copper, m1: 62.93, m2: 64.93, A: 63.55, m: 12.71}
          - {el: chlorine, m1: 34.97, m2: 36.97, A: 35.45, m: 14.18}
          - {el: iridium, m1: 190.96, m2: 192.96, A: 192.22, m: 57.67}
        let:
          f: (A - m1) / (m2 - m1)
          n: m / A
        prompt: |
          The mass spectrum of @{el} atoms has peaks only at @{m1} amu and @{m2} amu, and the average atomic mass is @{A} amu. How many moles of atoms of the **heavier** isotope are in @{m} g of the element?
        choice:
          show: '@{sig(it, 2)} mol'
          right: {value: n * f}
          wrong:
            - value: n * (1 - f)
              why: That is the lighter isotope's share. The average lies nearer the more abundant isotope.
            - value: n / 2
              why: Equal shares would put the average midway between the peaks, at @{fix((m1 + m2) / 2, 2)} amu.
            - value: m / m2
              why: That treats the whole sample as the heavier isotope.
        verify: near(answer * m2 + (m / A - answer) * m1, m)
        steps:
          - title: Write the average with one unknown fraction
            text: |
              If a fraction $x$ of the atoms is the heavier isotope, then $1 - x$ is the lighter.
              $$\begin{aligned} @{A} &= @{m1}(1 - x) \\ &\quad + @{m2}x \\ &= @{m1} + 2.00x \end{aligned}$$
          - title: Solve for the fraction
            text: |
              It is how far the average sits along the gap between the peaks.
              $$x = \frac{@{A} - @{m1}}{2.00} = @{fix(f, 2)}$$
          - title: Take that share of all the atoms
            text: |
              The average mass counts both isotopes together, so the sample holds $@{m}/@{A} = @{fix(n, 3)}$ mol of atoms.
              $$@{fix(f, 2)} \times @{fix(n, 3)} \approx @{sig(n * f, 2)}\ \text{mol}$$
        takeaway: An abundance is a fraction of the atoms, so apply it to moles rather than to grams.
      - id: isoelectronic-spectra
        title: Comparing the spectra of an atom and an ion
        skill: 4
        kind: chain
        prompt: |
          Photoelectron spectra are recorded for gaseous Ar atoms (atomic number 18) and gaseous Ca²⁺ ions (atomic number 20). Compared with the spectrum of Ar, what does the spectrum of Ca²⁺ show?
        choice:
          right: The same number of peaks, each at a higher binding energy
          wrong:
            - text: The same number of peaks, each at the same binding energy
              why: The configurations match, but the nuclei do not. Twenty protons hold each electron more tightly than eighteen.
            - text: One more peak, with the others at higher binding energies
              why: That describes a neutral Ca atom. The ion has lost the 4s electrons that would give the extra peak.
            - text: The same number of peaks, each at a lower binding energy
              why: A Ca atom gives up its 4s electrons easily, but those are gone. The remaining ones are held by more protons than in Ar.
        steps:
          - title: Write both configurations
            text: |
              Ca²⁺ has $20 - 2 = 18$ electrons, just as Ar does. Both are 1s² 2s² 2p⁶ 3s² 3p⁶.
          - title: Count the peaks
            text: |
              Each occupied subshell gives one peak, so both spectra have five, with the same relative heights.
          - title: Compare the pull on each subshell
            text: |
              The electrons shield one another alike in both, but calcium's nucleus has two more protons. Every subshell is held more tightly, so every peak moves to a higher binding energy.
        takeaway: The electrons set the number and heights of the peaks, and the nuclear charge shifts their positions.
  - id: trends-and-ions
    title: Periodic Trends and Ions
    cards:
      - title: Charge and distance explain the trends
        text: |
          Coulomb's law says that attraction grows with charge and falls with distance.
          $$F \propto \frac{q_1 q_2}{r^2}$$
          **Across a period**, protons are added while the shielding core stays the same. The effective nuclear charge rises, so atoms shrink, and ionization energy and electronegativity generally rise.

          **Down a group**, the valence electrons are in a higher shell, farther out. Atoms grow, and ionization energy and electronegativity fall.

          Among ions with the same electrons, the one with the most protons is smallest.
      - title: Two dips in ionization energy
        text: |
          Boron is easier to ionize than beryllium, although it has one more proton. Its outer electron is in 2p, which lies higher in energy than 2s.

          A second dip comes at the fourth p electron. Electrons fill the three p orbitals singly before they pair, so the fourth is the first to share an orbital. Repulsion from its partner makes it easier to remove, which puts oxygen below nitrogen.
      - title: Valence electrons set the charge
        text: |
          Main-group metals lose their valence electrons, and nonmetals gain enough to reach eight. A formula balances the charges.

          Successive ionization energies reveal the count. For beryllium they are 900, 1,757 and 14,849 kJ/mol. The third is over eight times the second, because that electron comes from an inner shell, much nearer the nucleus. So beryllium has two valence electrons, and its fluoride is BeF₂.
    problems:
      - id: formulas-from-valence
        title: Formulas from outer electrons
        skill: 6
        prompt: |
          A metal M and a nonmetal X form an ionic compound. Match each pair of valence configurations to the compound's formula.
        match:
          - left: M is 4s¹, X is 3s² 3p⁴
            right: M₂X
            why: M gives one electron and X needs two, as in K₂S.
          - left: M is 4s², X is 2s² 2p⁵
            right: MX₂
            why: M gives two electrons and each X takes one, as in CaF₂.
          - left: M is 3s², X is 2s² 2p³
            right: M₃X₂
            why: Three 2+ ions balance two 3− ions, as in Mg₃N₂.
          - left: M is 3s² 3p¹, X is 2s² 2p⁴
            right: M₂X₃
            why: Two 3+ ions balance three 2− ions, as in Al₂O₃.
        steps:
          - title: Find what each metal loses
            text: |
              A main-group metal empties its outer shell. So s¹ gives 1+, s² gives 2+ and s² p¹ gives 3+.
          - title: Find what each nonmetal gains
            text: |
              A nonmetal fills its p subshell to six. So p⁵ gives 1−, p⁴ gives 2− and p³ gives 3−.
          - title: Make the electrons lost equal those gained
            text: |
              Two 1+ ions balance one 2− ion, and one 2+ ion balances two 1− ions. Charges of 2 and 3 meet at six electrons, which takes three of the doubly charged ion and two of the triply charged one.
        takeaway: An ionic formula is the smallest set of ions in which electrons lost equal electrons gained.
      - id: rank-ion-radii
        title: Ranking four ions by size
        skill: 5
        prompt: |
          The atomic numbers of O, Na, Al and S are 8, 11, 13 and 16. Order these ions from the **smallest** radius to the **largest**.
        order:
          - text: Al³⁺
            why: Its 13 protons pull ten electrons in most tightly.
          - text: Na⁺
            why: It has the same ten electrons as Al³⁺, held by only 11 protons.
          - text: O²⁻
            why: It also has ten electrons, and just 8 protons to hold them.
          - text: S²⁻
            why: It has the same charge as O²⁻, but its outer electrons are in the third shell.
        steps:
          - title: Count each ion's electrons
            text: |
              Al³⁺, Na⁺ and O²⁻ each have 10, filling two shells. S²⁻ has 18, which reach into a third.
          - title: Compare the ions that share a configuration
            text: |
              With equal repulsion and shielding, more protons make a smaller ion. Al³⁺ (13) is smaller than Na⁺ (11), which is smaller than O²⁻ (8).
          - title: Place the ion with another shell
            text: |
              S²⁻ lies directly below O²⁻ in its group. Its extra shell makes it larger than O²⁻, and so the largest of all.
        takeaway: Among ions with the same electrons, more protons mean a smaller radius.
      - id: electronegativity-reason
        title: Why one atom draws shared electrons more
        skill: 5
        prompt: |
          Chlorine (atomic number 17) is in period 3 and group 17. Selenium (atomic number 34) is in period 4 and group 16. Which is more electronegative, and why?
        choice:
          right: Cl, because shared electrons sit closer to its nucleus
          wrong:
            - text: Se, because its nucleus holds twice as many protons
              why: Selenium's 17 extra protons come with 18 extra core electrons that shield them, and its valence shell is farther out.
            - text: Cl, because its valence electrons are better shielded
              why: Shielding weakens the pull on shared electrons, and chlorine has less of it, with 10 core electrons against 28.
            - text: Se, because it needs more electrons to reach an octet
              why: The number of vacancies sets how many bonds form, not how hard the nucleus pulls on them.
        steps:
          - title: Say what electronegativity depends on
            text: |
              It measures an atom's pull on the electrons in a bond. By Coulomb's law, that depends on the charge they feel and on their distance from the nucleus.
          - title: Compare the effective charges
            text: |
              Subtract the core electrons from the protons. That leaves about $17 - 10 = 7$ for Cl and $34 - 28 = 6$ for Se.
          - title: Compare the distances
            text: |
              Chlorine bonds with its third shell and selenium with its fourth. The shared pair is nearer to chlorine's nucleus, and selenium has no advantage in effective charge to make up for that.
        takeaway: Explain a trend by effective nuclear charge and distance, never by what an atom needs.
      - id: oxide-from-ionization
        title: A formula from successive ionization energies
        skill: 6
        kind: chain
        variants:
          - {E: [578, 1817, 2745, 11577, 14842], v: 3, key: three, f: X₂O₃}
          - {E: [738, 1451, 7733, 10543, 13630], v: 2, key: two, f: XO}
          - {E: [496, 4562, 6910, 9543, 13354], v: 1, key: one, f: X₂O}
        prompt: |
          The table gives the first five ionization energies of a period 3 element, X. What is the most likely formula of the compound that X forms with oxide ions, O²⁻?

          | Electron removed | Energy (kJ/mol) |
          |---|---|
          | 1st | @{commas(E[1])} |
          | 2nd | @{commas(E[2])} |
          | 3rd | @{commas(E[3])} |
          | 4th | @{commas(E[4])} |
          | 5th | @{commas(E[5])} |
        choice:
          pick: key
          options:
            - id: one
              text: X₂O
              value: '1'
              why: That stops at the first rise. Roughly doubling is normal within a shell, since the ion is growing more positive.
            - id: two
              text: XO
              value: '2'
              why: That needs a 2+ ion, with the great jump between the 2nd and 3rd energies. Here the 3rd is only about 1.5 times the 2nd.
            - id: three
              text: X₂O₃
              value: '3'
              why: That needs a 3+ ion, but the 3rd electron lies beyond the jump, in the core.
            - id: four
              text: XO₂
              value: '4'
              why: That needs four valence electrons, but the 4th electron lies beyond the jump, in the core.
        verify: E[answer + 1] / E[answer] > 4
        steps:
          - title: Look for the jump that stands out
            text: |
              Each electron is harder to remove than the last, so compare ratios. The largest is
              $$\frac{@{commas(E[v + 1])}}{@{commas(E[v])}} \approx @{fix(E[v + 1] / E[v], 1)}$$
          - title: Count the electrons before the jump
            text: |
              The @{ordinal(v + 1)} electron must come from an inner shell, nearer the nucleus and less shielded. X therefore has @{plural(v, "valence electron")}, and its ion has a charge of $+@{v}$.
          - title: Balance the charges
            text: |
              Each oxide ion carries $-2$. The smallest neutral combination of $+@{v}$ and $-2$ is @{f}.
        takeaway: The number of electrons removed before the great jump is the number of valence electrons.
      - id: sulfur-dip
        title: An ionization energy that breaks the trend
        skill: 5
        kind: chain
        prompt: |
          Which statement best explains why sulfur departs from the trend in the table?

          | Element | Atomic number | First ionization energy (kJ/mol) |
          |---|---|---|
          | Si | 14 | 787 |
          | P | 15 | 1,012 |
          | S | 16 | 1,000 |
          | Cl | 17 | 1,251 |
        choice:
          right: The electron removed from S is repelled by another in its orbital
          wrong:
            - text: The electron removed from S is in a higher subshell than in P
              why: That explains the dip from Mg to Al. Both P and S lose a 3p electron.
            - text: The electron removed from S is shielded by more core electrons than in P
              why: Both atoms have the same ten core electrons.
            - text: The electron removed from S is farther out, as S is the larger atom
              why: Atoms shrink across a period, so S is smaller than P.
        steps:
          - title: State what the trend predicts
            text: |
              Sulfur has one more proton than phosphorus and the same core, so its value should be higher. It is 12 kJ/mol lower, so something must offset the extra attraction.
          - title: Fill the 3p orbitals
            text: |
              Phosphorus is 3p³, with one electron in each of three orbitals. Sulfur is 3p⁴, so two of its electrons share one orbital.
          - title: Weigh repulsion against attraction
            text: |
              Electrons in one orbital occupy the same region and repel strongly. That raises the energy of the paired electron enough to cancel the pull of the added proton.
        takeaway: The first paired electron in a p subshell is easier to remove than the trend predicts.
      - id: first-and-second-ionization
        title: First and second ionization of two neighbors
        skill: 5
        kind: chain
        prompt: |
          Potassium has atomic number 19 and calcium has atomic number 20. Which has the greater **second** ionization energy, and why?
        choice:
          right: K, because its second electron leaves an inner shell
          wrong:
            - text: Ca, because its nucleus holds one more proton
              why: That decides the first ionization energies, when both electrons leave 4s. The second electrons leave different shells.
            - text: Ca, because its second electron leaves a full subshell
              why: Ca⁺ has a single 4s electron left. It is K⁺ whose next electron comes from a full subshell.
            - text: K, because its neutral atom has the smaller radius
              why: A K atom is larger than a Ca atom. What matters here is where the outer electron of each 1+ ion lies.
        steps:
          - title: Identify the particles being ionized
            text: |
              The second ionization energy removes an electron from the 1+ ion. K⁺ has 18 electrons and ends in 3p⁶. Ca⁺ has 19 and ends in 4s¹.
          - title: Compare distance and shielding
            text: |
              The 3p electron of K⁺ is close to the nucleus and has just 10 electrons in shells beneath it. The 4s electron of Ca⁺ is farther out and has 18.
          - title: Weigh that against the nuclear charge
            text: |
              One extra proton cannot make up for a whole shell. The measured values are 3,052 kJ/mol for K and 1,145 kJ/mol for Ca.
        takeaway: To compare later ionization energies, write the configurations of the ions that lose the electron.
