skills:
  - Tell elements, compounds and mixtures apart
  - Work with density and significant figures
  - Count the protons, neutrons and electrons in an atom or ion
  - Link isotope abundances to an average atomic mass
  - Build an ionic formula from the charges of its ions
  - Name ionic and molecular compounds
lessons:
  - id: matter-and-measurement
    title: Matter and Measurement
    cards:
      - title: Pure substances and mixtures
        text: |
          A **pure substance** has a fixed composition, and melts and boils at sharp temperatures. It is an **element** if all its atoms are of one kind, even when they are joined in molecules such as N₂. It is a **compound** if a chemical reaction can split it into different elements.

          A **mixture** can vary in composition, and physical methods such as filtering or distilling separate it. It is **homogeneous** if it is uniform throughout, like air, and **heterogeneous** if it has distinct regions, like muddy water.
      - title: Density links mass to volume
        text: |
          Density is the mass of each unit of volume.
          $$d = \frac{m}{V}$$
          It converts either way. Ethanol has a density of 0.789 g/mL, so 50.0 g of it takes up
          $$V = \frac{50.0}{0.789} = 63.4\ \text{mL}$$
          One milliliter is one cubic centimeter. A solid that sinks pushes aside its own volume of liquid, which is a way to measure an irregular shape.
      - title: Keep only the digits you know
        text: |
          **Significant figures** start at the first nonzero digit, so 0.0250 has three.

          When you **add or subtract**, keep the fewest decimal places. When you **multiply or divide**, keep the fewest significant figures. Apply the rules in the order of the calculation, and round at the end.
          $$\frac{15.62 - 15.10}{4.000} = \frac{0.52}{4.000} = 0.13$$
          Every measurement here has four figures, but the subtraction leaves only two.
    problems:
      - id: classify-four-samples
        title: Sorting four samples of matter
        skill: 1
        prompt: |
          Match each sample to its class of matter.
        match:
          - left: Ozone, O₃
            right: Element
            why: Its molecules have three atoms, but all of them are oxygen.
          - left: Dry ice, CO₂
            right: Compound
            why: Two elements are bonded in one fixed ratio.
          - left: Filtered seawater
            right: Homogeneous mixture
            why: Dissolved salts pass through a filter and stay evenly spread.
          - left: Speckled granite
            right: Heterogeneous mixture
            why: Each kind of speck is a different mineral.
        steps:
          - title: Ask whether one formula describes the whole sample
            text: |
              Ozone and dry ice each consist of one kind of molecule, so they are pure substances. Seawater and granite vary from place to place, so they are mixtures.
          - title: Count the elements in each pure substance
            text: |
              O₃ has only oxygen atoms and is an element. CO₂ has carbon bonded to oxygen and is a compound.
          - title: Look for separate regions in each mixture
            text: |
              Every drop of the filtered seawater is like every other. Granite has visible grains with different compositions.
        takeaway: Count kinds of substance to spot a mixture, and kinds of atom to tell an element from a compound.
      - id: density-by-displacement
        title: Reporting a measured density
        skill: 2
        variants:
          - {m: 23.86, V1: 20.0, V2: 28.7}
          - {m: 47.61, V1: 15.0, V2: 21.4}
          - {m: 38.17, V1: 12.5, V2: 16.8}
        let:
          V: V2 - V1
          d: m / V
        prompt: |
          A @{m} g piece of metal is lowered into a graduated cylinder, and the water level rises from @{V1} mL to @{V2} mL. What is its density, to the correct number of significant figures?
        choice:
          show: '@{it} g/mL'
          right: {value: 'round(d, 1)'}
          wrong:
            - value: round(d, 2)
              why: Each reading has three significant figures, but their difference has only two.
            - value: round(d, 3)
              why: That keeps the four figures of the mass. The less precise volume sets the limit.
            - value: round(m / V2, 2)
              why: That divides by the final reading, which includes the water.
        verify: abs(V1 + m / answer - V2) < 0.2 and near(10 * answer, round(10 * answer))
        steps:
          - title: Find the volume of the metal alone
            text: |
              The metal pushes the water up by its own volume. A difference keeps the one decimal place of the readings.
              $$V = @{V2} - @{V1} = @{fix(V, 1)}\ \text{mL}$$
          - title: Divide the mass by that volume
            text: |
              Carry extra digits for now.
              $$d = \frac{@{m}\ \text{g}}{@{fix(V, 1)}\ \text{mL}} \approx @{fix(d, 3)}\ \text{g/mL}$$
          - title: Round to match the weaker measurement
            text: |
              The mass has four significant figures and the volume has two. A quotient keeps the smaller count, so report @{fix(d, 1)} g/mL.
        takeaway: Subtracting two readings can cost a significant figure, so count the figures after subtracting.
      - id: classify-from-tests
        title: Classifying a sample from lab tests
        skill: 1
        variants:
          - obs: A white solid melts sharply, and no physical method separates it. An electric current through the melt turns it into a silvery metal and a greenish gas.
            key: compound
            pure: It melts at one temperature and resists physical separation, so it is a pure substance.
            next: The current causes a chemical change that gives two simpler substances. They must have been chemically combined, so the solid is a compound.
          - obs: A clear liquid looks uniform even under a microscope. As it is distilled, its boiling temperature climbs by 30 °C, and the portions collected differ in density.
            key: solution
            pure: Distilling is a physical method, and it gives portions that differ. The liquid holds more than one substance.
            next: No separate droplets or grains can be seen, so the substances are mixed evenly. The liquid is a homogeneous mixture.
          - obs: A yellow solid melts sharply, and no physical or chemical method splits it into simpler substances. It burns in oxygen to give one product, which weighs twice as much as the solid did.
            key: element
            pure: It melts at one temperature and resists physical separation, so it is a pure substance.
            next: Burning adds mass, so it joins the solid to oxygen rather than breaking it down. A substance that cannot be broken down is an element.
        prompt: |
          @{obs} What kind of matter is the original sample?
        choice:
          pick: key
          options:
            - id: element
              text: An element
              why: An element cannot be split into different substances, and this sample was.
            - id: compound
              text: A compound
              why: '@{key == "element" ? "The product of burning is a compound, but the solid itself cannot be broken down." : "Looking uniform does not make a liquid pure. A compound would distill into identical portions."}'
            - id: solution
              text: A homogeneous mixture
              why: A mixture could be separated without a chemical reaction, and this sample cannot.
            - id: patchy
              text: A heterogeneous mixture
              why: That needs distinct regions that could be seen or sorted, and this sample has none.
        steps:
          - title: Sort the tests into physical and chemical
            text: |
              Melting and distilling keep each substance intact, so they test purity. Burning and electrolysis make new substances, so they test what a pure substance is made of.
          - title: Decide whether the sample is pure
            text: |
              @{pure}
          - title: Use the remaining observation
            text: |
              @{next}
        takeaway: Physical methods separate mixtures, and only chemical changes split compounds.
      - id: foil-thickness
        title: The thickness of a foil
        skill: 2
        kind: chain
        variants:
          - {metal: aluminum, d: 2.70, L: 30.0, W: 25.0, m: 3.24}
          - {metal: copper, d: 8.96, L: 12.0, W: 10.0, m: 3.76}
          - {metal: tin, d: 7.29, L: 20.0, W: 15.0, m: 5.47}
        let:
          V: m / d
          h: V / (L * W)
        prompt: |
          A sheet of @{metal} foil measures @{L} cm by @{W} cm and has a mass of @{m} g. The metal's density is @{d} g/cm³. How thick is the foil in micrometers? (1 µm is $10^{-6}$ m.)
        number:
          answer: h * 10000
          significant: 3
          unit: µm
          slips:
            - value: h * 1e6
              why: That converts as if the thickness were in meters. It came out in centimeters, and 1 cm is 10,000 µm.
            - value: m * d / (L * W) * 10000
              why: That multiplies the mass by the density. Dividing is what cancels the grams.
        verify: near((L / 100) * (W / 100) * answer * 1e-6 * d * 1000, m / 1000)
        steps:
          - title: Use the density to find how much space the metal fills
            text: |
              Rolling a metal flat does not change its volume.
              $$V = \frac{@{m}\ \text{g}}{@{d}\ \text{g/cm}^3} = @{sig(V, 4)}\ \text{cm}^3$$
          - title: Treat the sheet as a very thin box
            text: |
              Its volume is area times thickness, and its area is $@{L} \times @{W} = @{L * W}$ cm².
              $$h = \frac{@{sig(V, 4)}}{@{L * W}} = @{sig(h, 3)}\ \text{cm}$$
          - title: Change the unit
            text: |
              A centimeter is $10^{-2}$ m, which is $10^4$ µm. The data justify three figures.
              $$@{sig(h, 3)} \times 10^4 = @{sig(h * 10000, 3)}$$
              The foil is @{sig(h * 10000, 3)} µm thick.
        takeaway: A balance and a density can measure a length that is too small for a ruler.
      - id: density-bottle
        title: A density from three weighings
        skill: 2
        kind: chain
        variants:
          - {W: 74.82, m: 21.40, T: 93.23}
          - {W: 68.35, m: 30.15, T: 95.84}
          - {W: 81.07, m: 12.60, T: 89.01}
        let:
          lost: W + m - T
          V: lost / 0.998
        prompt: |
          A bottle filled to the brim with water weighs @{W} g. A student drops in @{m} g of metal pellets, and some water overflows. Dried on the outside and still brim-full, the bottle now weighs @{T} g. What is the metal's density? Water's is 0.998 g/mL.
        number:
          answer: m / V
          significant: 3
          unit: g/mL
          slips:
            - value: m / ((T - W) / 0.998)
              why: That takes the bottle's gain in mass as the water displaced. The gain is the pellets minus that water.
            - value: (T - W) / V
              why: That uses the bottle's gain in mass as the mass of the metal, which is the full @{m} g.
        verify: near(W + m / answer * (answer - 0.998), T)
        steps:
          - title: Work out what the bottle would weigh if nothing had spilled
            text: |
              It would be $@{W} + @{m} = @{fix(W + m, 2)}$ g. The shortfall is the water that overflowed.
              $$@{fix(W + m, 2)} - @{T} = @{fix(lost, 2)}\ \text{g}$$
          - title: Turn the lost water into a volume
            text: |
              The bottle is full both times, so the pellets take up exactly the room that this water left.
              $$V = \frac{@{fix(lost, 2)}\ \text{g}}{0.998\ \text{g/mL}} = @{fix(V, 3)}\ \text{mL}$$
          - title: Divide the pellets' mass by their volume
            text: |
              The subtraction left three significant figures, so the density has three.
              $$d = \frac{@{m}\ \text{g}}{@{fix(V, 3)}\ \text{mL}} = @{sig(m / V, 3)}\ \text{g/mL}$$
        takeaway: A submerged solid and the liquid it displaces share a volume, not a mass.
  - id: atoms-and-isotopes
    title: Atoms, Ions and Isotopes
    cards:
      - title: Three numbers describe a particle
        text: |
          The **atomic number**, $Z$, counts the protons and fixes the element. The **mass number**, $A$, counts protons plus neutrons. The **charge** is protons minus electrons, so a positive ion has lost electrons and a negative ion has gained them.

          Aluminum has $Z = 13$. An Al³⁺ ion of aluminum-27 has 13 protons, $27 - 13 = 14$ neutrons and $13 - 3 = 10$ electrons.
      - title: Isotopes and the average mass
        text: |
          **Isotopes** have the same number of protons but different numbers of neutrons. An element's atomic mass is the average over its natural mix, with each isotope's mass weighted by its fraction of the atoms. The fractions add up to 1.

          Boron is 19.9% boron-10 (10.013 amu) and 80.1% boron-11 (11.009 amu).
          $$\begin{aligned} &(0.199)(10.013) \\ &\quad + (0.801)(11.009) \\ &= 10.81\ \text{amu} \end{aligned}$$
          No single boron atom has that mass. The average lies nearer the more common isotope.
    problems:
      - id: particles-in-ion
        title: The particles in one ion
        skill: 3
        variants:
          - {el: selenium, ion: Se²⁻, Z: 34, A: 80, q: -2, did: gained two electrons}
          - {el: chromium, ion: Cr³⁺, Z: 24, A: 53, q: 3, did: lost three electrons}
        prompt: |
          The atomic number of @{el} is @{Z}. Match each kind of particle to its count in one @{ion} ion of @{el}-@{A}.
        match:
          - left: Protons
            right: '@{Z}'
            why: Forming an ion leaves the nucleus alone, so this is still the atomic number.
          - left: Neutrons
            right: '@{A - Z}'
            why: They make up the part of the mass number that is not protons.
          - left: Electrons
            right: '@{Z - q}'
            why: The neutral atom had @{Z} and has @{did}.
          - left: Particles in the nucleus
            right: '@{A}'
            why: The number in an isotope's name counts protons and neutrons together.
        steps:
          - title: Start from what identifies the element
            text: |
              Every atom or ion of @{el} has @{Z} protons.
          - title: Split up the mass number
            text: |
              The nucleus holds @{A} particles, so $@{A} - @{Z} = @{A - Z}$ of them are neutrons.
          - title: Account for the charge
            text: |
              Electrons are negative, so to become @{ion} the atom has @{did}. It now has $@{Z} @{signed(-q)} = @{Z - q}$.
        takeaway: An ion's charge changes only its count of electrons.
      - id: spot-the-isotopes
        title: Finding a pair of isotopes
        skill: 3
        prompt: |
          Which two of these particles belong to different isotopes of the same element?

          | Particle | Protons | Neutrons | Electrons |
          |---|---|---|---|
          | J | 17 | 18 | 18 |
          | L | 18 | 20 | 18 |
          | M | 17 | 20 | 17 |
          | Q | 16 | 19 | 16 |
        choice:
          right: J and M
          wrong:
            - text: J and L
              why: They have equal numbers of electrons, but electrons come and go without changing the element.
            - text: L and M
              why: They share a neutron count. Isotopes share a proton count and differ in neutrons.
            - text: J and Q
              why: Both have a mass number of 35, but 17 protons and 16 protons are different elements.
        steps:
          - title: Decide which column identifies an element
            text: |
              Only the protons do. J and M each have 17, so both are chlorine.
          - title: Check that their nuclei differ
            text: |
              Their mass numbers are $17 + 18 = 35$ and $17 + 20 = 37$, so they are different isotopes.
          - title: Consider whether the electrons matter
            text: |
              J has one extra electron, which makes it a Cl⁻ ion. It is still chlorine-35.
        takeaway: Protons decide the element, neutrons the isotope and electrons the charge.
      - id: average-of-three-isotopes
        title: An atomic mass from three isotopes
        skill: 4
        variants:
          - {el: magnesium, m1: 23.985, m2: 24.986, m3: 25.983, p1: 78.99, p2: 10.00, p3: 11.01}
          - {el: neon, m1: 19.992, m2: 20.994, m3: 21.991, p1: 90.48, p2: 0.27, p3: 9.25}
          - {el: silicon, m1: 27.977, m2: 28.976, m3: 29.974, p1: 92.22, p2: 4.69, p3: 3.09}
        let:
          a: m1 * p1 / 100
          b: m2 * p2 / 100
          c: m3 * p3 / 100
        prompt: |
          Natural @{el} has three isotopes. What is its average atomic mass?

          | Mass (amu) | Abundance |
          |---|---|
          | @{m1} | @{p1}% |
          | @{m2} | @{p2}% |
          | @{m3} | the rest |
        number:
          answer: a + b + c
          decimals: 2
          tolerance: 0.015
          unit: amu
          slips:
            - value: (m1 + m2 + m3) / 3
              why: That counts the three isotopes equally, but most of the atoms are the lightest kind.
            - value: a + b
              why: That leaves out the heaviest isotope, so the fractions do not add up to 1.
        verify: near(p1 * (answer - m1), p2 * (m2 - answer) + p3 * (m3 - answer))
        steps:
          - title: Fill in the missing abundance
            text: |
              Every atom is one of the three isotopes, so the percents total 100.
              $$100 - @{p1} - @{p2} = @{p3}$$
          - title: Find what each isotope contributes
            text: |
              Multiply each mass by its fraction of the atoms.
              $$\begin{aligned} (@{fix(p1 / 100, 4)})(@{m1}) &= @{fix(a, 4)} \\ (@{fix(p2 / 100, 4)})(@{m2}) &= @{fix(b, 4)} \\ (@{fix(p3 / 100, 4)})(@{m3}) &= @{fix(c, 4)} \end{aligned}$$
          - title: Add the contributions
            text: |
              They total @{fix(a + b + c, 2)} amu. There is no need to divide by three, since the fractions already share out one atom. The result is nearest the most common isotope, as it should be.
        takeaway: An atomic mass is the sum of each isotope's mass times its fraction.
      - id: mass-of-other-isotope
        title: The mass of an unmeasured isotope
        skill: 4
        kind: chain
        variants:
          - {el: Gallium, A: 69.723, m1: 68.926, p: 60.11}
          - {el: Rubidium, A: 85.468, m1: 84.912, p: 72.17}
          - {el: Antimony, A: 121.760, m1: 120.904, p: 57.21}
        let:
          f: p / 100
          x: (A - f * m1) / (1 - f)
        prompt: |
          @{el} has two natural isotopes and an average atomic mass of @{A} amu. One isotope has a mass of @{m1} amu and makes up @{p}% of the atoms. What is the mass of the other?
        number:
          answer: x
          decimals: 2
          tolerance: 0.02
          unit: amu
          slips:
            - value: 2 * A - m1
              why: That puts the average midway between the isotopes, which needs equal abundances.
            - value: (A - (1 - f) * m1) / f
              why: That swaps the abundances. The @{p}% belongs to the isotope whose mass is given.
        verify: near(100 * (answer - A) / (answer - m1), p)
        steps:
          - title: Find the other isotope's share of the atoms
            text: |
              There are only two isotopes, so it is $1 - @{fix(f, 4)} = @{fix(1 - f, 4)}$.
          - title: Remove the known isotope's contribution from the average
            text: |
              The known isotope supplies $(@{fix(f, 4)})(@{m1}) = @{fix(f * m1, 3)}$ amu. The other, of mass $x$, supplies the rest.
              $$\begin{aligned} @{fix(1 - f, 4)}x &= @{A} - @{fix(f * m1, 3)} \\ &= @{fix(A - f * m1, 3)} \end{aligned}$$
          - title: Undo the weighting
            text: |
              Divide that contribution by the fraction that produced it.
              $$x = \frac{@{fix(A - f * m1, 3)}}{@{fix(1 - f, 4)}} = @{fix(x, 2)}\ \text{amu}$$
          - title: Check the gap between the isotopes
            text: |
              They differ by very nearly 2 amu, the mass of two neutrons. A gap far from a whole number would signal a mistake.
        takeaway: The rarer of two isotopes lies farther from the average.
      - id: ion-from-particle-total
        title: Identifying an ion from two clues
        skill: 3
        kind: chain
        variants:
          - {ch: 3+, q: 3, T: 79, k: 7, name: iron}
          - {ch: 3−, q: -3, T: 111, k: 6, name: arsenic}
          - {ch: 3+, q: 3, T: 97, k: 10, name: gallium}
        let:
          x: (T - q - k) / 3
        prompt: |
          A monatomic ion has a charge of @{ch}. Its protons, neutrons and electrons number @{T} in all, and it has @{k} more neutrons than electrons. What is its mass number?
        number:
          answer: T - x
          slips:
            - value: T - (T + q - k) / 3
              why: That applies the charge backward. A positive ion has more protons than electrons, and a negative ion has fewer.
            - value: x + q
              why: That is the atomic number. The mass number includes the neutrons.
            - value: 2 * x + k
              why: That adds the neutrons to the electrons. In an ion, electrons and protons are not equal in number.
        verify: countOf(f(z) = (answer + z - q == T and answer - z - (z - q) == k), 1, 100) == 1
        steps:
          - title: Write all three counts with one unknown
            text: |
              Let $x$ be the number of electrons. The charge is protons minus electrons, so there are $x @{signed(q)}$ protons. There are $x + @{k}$ neutrons.
          - title: Make the counts add up to the total
            text: |
              The three expressions together cover every particle.
              $$\begin{aligned} x + (x @{signed(q)}) + (x + @{k}) &= @{T} \\ 3x &= @{3 * x} \\ x &= @{x} \end{aligned}$$
          - title: Count what is in the nucleus
            text: |
              With @{x} electrons, the ion has @{x + q} protons and @{x + k} neutrons.
              $$A = @{x + q} + @{x + k} = @{T - x}$$
              It is an ion of @{name}-@{T - x}.
        takeaway: An ion's charge is an equation that links its protons to its electrons.
  - id: formulas-and-names
    title: Formulas and Names
    cards:
      - title: An ionic formula is neutral
        text: |
          A formula gives the smallest set of ions whose charges cancel. Group 1 metals are 1+, group 2 metals are 2+ and aluminum is 3+. Chloride is 1−, oxide and sulfide are 2−, and nitride is 3−.

          A **polyatomic ion** stays in one piece, and takes parentheses when there are several. One Mg²⁺ needs two NO₃⁻, so magnesium nitrate is Mg(NO₃)₂, with nine atoms.

          | Ion | Name |
          |---|---|
          | NO₃⁻ | nitrate |
          | SO₄²⁻ | sulfate |
          | SO₃²⁻ | sulfite |
          | PO₄³⁻ | phosphate |
      - title: Naming an ionic compound
        text: |
          Name the cation and then the anion, with no prefixes. An anion of a single atom ends in **-ide**.

          Most transition metals, and also tin and lead, can have more than one charge. A Roman numeral gives the **charge on each metal ion**, not the number of them. In Fe₂O₃, three oxide ions total 6−, so each of the two iron ions is 3+. Its name is iron(III) oxide.
      - title: Naming a molecular compound
        text: |
          Two nonmetals form molecules, often in several ratios, so the name has to count the atoms. The prefixes for one to seven are mono-, di-, tri-, tetra-, penta-, hexa- and hepta-.

          The second element ends in -ide, and mono- is left off the first. So SF₆ is sulfur hexafluoride, and Cl₂O is dichlorine monoxide.
    problems:
      - id: correctly-named
        title: Choosing the right naming system
        skill: 6
        prompt: |
          Which compound is correctly named? Barium is a group 2 metal, titanium is a transition metal, and the other elements are nonmetals.
        choice:
          right: N₂O₃, dinitrogen trioxide
          wrong:
            - text: BaCl₂, barium chlorate
              why: The ending -ate marks an anion that contains oxygen. Cl⁻ alone is chloride.
            - text: TiO₂, titanium(II) oxide
              why: The numeral is the metal's charge, not a subscript. Two oxide ions need titanium(IV).
            - text: S₂Cl₂, sulfur dichloride
              why: That name describes SCl₂. Two sulfur atoms need the prefix di- as well.
        steps:
          - title: Sort the compounds into ionic and molecular
            text: |
              BaCl₂ and TiO₂ contain a metal, so they are named by their ions. N₂O₃ and S₂Cl₂ contain only nonmetals, so they are named with prefixes.
          - title: Name the two ionic compounds
            text: |
              Barium is always 2+, so BaCl₂ is simply barium chloride. In TiO₂, the titanium balances two O²⁻ ions, which makes it titanium(IV) oxide.
          - title: Name the two molecular compounds
            text: |
              Each subscript becomes a prefix. S₂Cl₂ is disulfur dichloride, and N₂O₃ is dinitrogen trioxide.
        takeaway: Prefixes count atoms in a molecule, while a Roman numeral gives the charge of a metal ion.
      - id: atoms-in-formula-unit
        title: Building a formula with a polyatomic ion
        skill: 5
        variants:
          - {name: Aluminum sulfate, cat: Al³⁺, an: SO₄²⁻, cq: 3, aq: 2, ca: 1, aa: 5, f: Al₂(SO₄)₃}
          - {name: Ammonium carbonate, cat: NH₄⁺, an: CO₃²⁻, cq: 1, aq: 2, ca: 5, aa: 4, f: (NH₄)₂CO₃}
          - {name: Strontium phosphate, cat: Sr²⁺, an: PO₄³⁻, cq: 2, aq: 3, ca: 1, aa: 5, f: Sr₃(PO₄)₂}
        prompt: |
          @{name} is made of @{cat} and @{an} ions. How many atoms are in one formula unit?
        number:
          answer: aq * ca + cq * aa
          slips:
            - value: ca + aa
              why: That takes one of each ion, whose charges would not cancel.
            - value: cq * ca + aq * aa
              why: That uses each ion's own charge as its subscript. The ion with the smaller charge is the one needed more often.
        verify: countOf(g(n) = (mod(n * cq, aq) == 0 and n * ca + n * cq / aq * aa == answer), 1, 3) == 1
        steps:
          - title: Find the smallest total charge that both ions can reach
            text: |
              The charges have sizes @{cq} and @{aq}, whose least common multiple is @{cq * aq}.
          - title: Take enough of each ion to reach it
            text: |
              It takes @{aq} @{cat} to supply that much positive charge, and @{cq} @{an} to cancel it. The formula is @{f}.
          - title: Count the atoms ion by ion
            text: |
              Each @{cat} has @{plural(ca, "atom")}, and each @{an} has @{aa}.
              $$@{aq} \times @{ca} + @{cq} \times @{aa} = @{aq * ca + cq * aa}$$
        takeaway: Balance the charges with whole ions, and let a subscript outside parentheses multiply everything inside.
      - id: copper-compounds
        title: Four compounds of copper and sulfur
        skill: 6
        prompt: |
          Match each formula to its name.
        match:
          - left: Cu₂S
            right: Copper(I) sulfide
            why: Two copper ions share the job of balancing one S²⁻, so each is 1+.
          - left: CuS
            right: Copper(II) sulfide
            why: The name treats one copper as balancing one S²⁻, which takes a charge of 2+.
          - left: Cu₂SO₃
            right: Copper(I) sulfite
            why: SO₃²⁻ is sulfite, and two 1+ ions balance it.
          - left: Cu₂SO₄
            right: Copper(I) sulfate
            why: SO₄²⁻ is sulfate, with one more oxygen than sulfite and the same charge.
        steps:
          - title: Identify each anion
            text: |
              Sulfur alone is sulfide. With three O atoms it is sulfite, and with four it is sulfate. All three ions are 2−.
          - title: Share the balancing charge among the copper ions
            text: |
              Each formula needs 2+ in all. A single copper carries the whole of it, while two carry $2/2 = 1$ each.
          - title: Write that charge as the numeral
            text: |
              The formulas with Cu₂ are copper(I) compounds, and CuS is the copper(II) compound. The subscript and the numeral run opposite ways here.
        takeaway: Work out a Roman numeral from the anion's charge, never by copying a subscript.
      - id: rank-metal-charges
        title: The numeral in five names
        skill: 6
        kind: chain
        prompt: |
          The name of each compound includes a Roman numeral for its metal. Order the compounds from the **smallest** numeral to the **largest**.
        order:
          - text: Tl₂SO₄
            why: Two thallium ions balance one 2− sulfate, so this is thallium(I).
          - text: Mn₃(PO₄)₂
            why: Three manganese ions balance 6−, so this is manganese(II).
          - text: Cr(NO₃)₃
            why: One chromium ion balances three 1− nitrates, so this is chromium(III).
          - text: SnS₂
            why: One tin balances two 2− sulfides, so this is tin(IV).
          - text: Nb₂O₅
            why: Two niobium atoms balance 10−, so this is niobium(V).
        verify: 2 / 2 < 6 / 3 and 6 / 3 < 3 / 1 and 3 / 1 < 4 / 1 and 4 / 1 < 10 / 2
        steps:
          - title: Recall the charge of each anion
            text: |
              Nitrate is 1−. Oxide, sulfide and sulfate are 2−. Phosphate is 3−.
          - title: Share each negative total among the metal atoms
            text: |
              The compound is neutral, so the metal must supply an equal positive charge.

              | Compound | Anions total | Each metal |
              |---|---|---|
              | Tl₂SO₄ | 2− | $2/2 = 1$ |
              | Mn₃(PO₄)₂ | 6− | $6/3 = 2$ |
              | Cr(NO₃)₃ | 3− | $3/1 = 3$ |
              | SnS₂ | 4− | $4/1 = 4$ |
              | Nb₂O₅ | 10− | $10/2 = 5$ |
          - title: Watch for a formula that has been reduced
            text: |
              Reading the anion's subscript as the metal's charge would give 2 for SnS₂. That fails because the ratio 2 to 4 has been reduced to 1 to 2.
        takeaway: A metal's charge is the total anion charge divided by the number of metal atoms.
      - id: formula-from-two-others
        title: A formula from two related compounds
        skill: 5
        kind: chain
        variants:
          - {f1: M₂(SO₄)₃, nm: 2, ns: 3, f2: CaZ, nc: 1, nz: 1, key: c, f: M₂Z₃}
          - {f1: M(SO₄)₂, nm: 1, ns: 2, f2: CaZ, nc: 1, nz: 1, key: b, f: MZ₂}
          - {f1: MSO₄, nm: 1, ns: 1, f2: Ca₃Z₂, nc: 3, nz: 2, key: d, f: M₃Z₂}
          - {f1: M₂(SO₄)₃, nm: 2, ns: 3, f2: Ca₃Z₂, nc: 3, nz: 2, key: a, f: MZ}
        let:
          p: 2 * ns / nm
          q: 2 * nc / nz
        prompt: |
          A metal M forms the sulfate @{f1}. An anion Z forms the calcium salt @{f2}. If M and Z keep the same charges, what is the formula of the compound that they form together?
        choice:
          pick: key
          options:
            - id: a
              text: MZ
              value: '[1, 1]'
              why: One of each works only for charges of equal size, but M is @{p}+ and Z is @{q}−.
            - id: b
              text: MZ₂
              value: '[1, 2]'
              why: That sets @{p}+ from the metal against @{2 * q}− from the anions, so it is not neutral.
            - id: c
              text: M₂Z₃
              value: '[2, 3]'
              why: That suits a 3+ metal with a 2− anion. Here it would set @{2 * p}+ against @{3 * q}−.
            - id: d
              text: M₃Z₂
              value: '[3, 2]'
              why: That suits a 2+ metal with a 3− anion. Here it would set @{3 * p}+ against @{2 * q}−.
        verify: answer[1] * ns * nz == answer[2] * nc * nm
        steps:
          - title: Use the known anion to find the metal's charge
            text: |
              Sulfate is 2−, so @{f1} holds a negative charge of @{2 * ns}. Each M must carry a positive charge of $@{2 * ns}/@{nm} = @{p}$.
          - title: Use the known cation to find the anion's charge
            text: |
              Calcium is 2+, so @{f2} holds a positive charge of @{2 * nc}. Each Z must carry a negative charge of $@{2 * nc}/@{nz} = @{q}$.
          - title: Balance the two new partners
            text: |
              The smallest total that both can reach is @{lcm(p, q)}. That takes @{lcm(p, q) / p} M and @{lcm(p, q) / q} Z, so the formula is @{f}.
        takeaway: One known ion in a neutral formula reveals the charge of the other.
