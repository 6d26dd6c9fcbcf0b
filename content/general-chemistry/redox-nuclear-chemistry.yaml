skills:
  - Use oxidation numbers to see what is oxidized and reduced
  - Balance a redox equation by half-reactions
  - Find a cell's voltage from reduction potentials
  - Link current and time to the metal deposited
  - Find the missing particle in a nuclear equation
  - Follow radioactive decay over time
lessons:
  - id: tracking-electrons
    title: Tracking Electrons
    cards:
      - title: Oxidation numbers
        text: |
          An atom in a free element has an **oxidation number** of 0, and a monatomic ion has its charge. In compounds, H is usually +1 and O is usually −2, except in peroxides. The numbers add up to the overall charge, so sulfur in SO₄²⁻ is +6.

          An atom whose number rises is **oxidized**, and one whose number falls is **reduced**. The reactant that is oxidized supplies the electrons, so it is the **reducing agent**. The one that takes them is the **oxidizing agent**.
      - title: Balancing a half-reaction
        text: |
          In acid, balance the main element, then O by adding H₂O, then H by adding H⁺, and last the charge by adding electrons.
          $$\begin{gathered} \ce{SO4^2- + 4H+ + 2e-} \\ \ce{-> SO2 + 2H2O} \end{gathered}$$
          To join two halves, multiply each so that the electrons lost equal those gained, and add. Pairing this half with Ag → Ag⁺ + e⁻ takes two silver atoms.
      - title: Finishing in a basic solution
        text: |
          A basic solution has almost no H⁺, so none can appear in the final equation. Balance as if in acid, then add one OH⁻ to **both** sides for each H⁺. Each H⁺ and OH⁻ together become H₂O. Cancel any water found on both sides.

          An equation with 4 H⁺ on the left and 2 H₂O on the right ends up with 2 H₂O on the left and 4 OH⁻ on the right.
    problems:
      - id: oxidation-number-in-ion
        title: An oxidation number in a polyatomic ion
        skill: 1
        variants:
          - {f: Cr₂O₇²⁻, el: chromium, other: O, k: 7, s: -2, q: -2}
          - {f: C₂O₄²⁻, el: carbon, other: O, k: 4, s: -2, q: -2}
          - {f: N₂H₅⁺, el: nitrogen, other: H, k: 5, s: 1, q: 1}
        let:
          x: (q - k * s) / 2
        prompt: |
          What is the oxidation number of each @{el} atom in @{f}?
        number:
          answer: x
          slips:
            - value: -k * s / 2
              why: That makes the numbers add up to zero. In an ion, they add up to its charge.
            - value: 2 * x
              why: That is the total for both @{el} atoms.
        verify: sum([answer, answer]) + sumOf(g(j) = s, 1, k) == q
        steps:
          - title: Start with the element whose value is known
            text: |
              Each @{other} atom counts as $@{signed(s)}$, so @{k} of them total $@{signed(k * s)}$.
          - title: Make the total equal the ion's charge
            text: |
              Let $x$ be the number for each of the two @{el} atoms.
              $$2x @{signed(k * s)} = @{q}$$
          - title: Solve for one atom
            text: |
              The pair must supply $@{signed(2 * x)}$ between them.
              $$x = \frac{@{2 * x}}{2} = @{x}$$
        takeaway: Set the sum of the oxidation numbers equal to the charge, and divide by the number of unknown atoms.
      - id: find-the-reducing-agent
        title: The role of hydrogen peroxide
        skill: 1
        kind: chain
        prompt: |
          $$\ce{Cl2 + H2O2 -> 2HCl + O2}$$
          What is the role of H₂O₂ in this reaction, and why?
        choice:
          right: Reducing agent, as its O is oxidized
          wrong:
            - text: Oxidizing agent, as its O is reduced
              why: Peroxide often acts that way and becomes water. Here its oxygen rises from −1 to 0.
            - text: Oxidizing agent, as its O is oxidized
              why: An agent is named for what it does to its partner. By losing electrons, peroxide reduces the chlorine.
            - text: Reducing agent, as its H is oxidized
              why: Hydrogen changes partners, but it is +1 in both H₂O₂ and HCl.
        steps:
          - title: Assign oxidation numbers to the reactants
            text: |
              Chlorine is 0 in Cl₂. In H₂O₂, two H atoms at +1 leave each O at −1 rather than the usual −2.
          - title: Compare them with the products
            text: |
              H stays at +1. Each Cl falls to −1 in HCl, and each O rises to 0 in O₂.
          - title: Name the role from the flow of electrons
            text: |
              The two O atoms lose one electron each, and the two Cl atoms gain them. Peroxide supplies the electrons, so it is the reducing agent.
        takeaway: The reducing agent is the reactant that is itself oxidized.
      - id: order-half-reaction
        title: Building a half-reaction
        skill: 2
        prompt: |
          In acid, iodate, IO₃⁻, is reduced to I₂. Order the moves that balance this half-reaction **without using oxidation numbers**, so that each move's number follows from those before it.
        order:
          - text: Put a 2 in front of IO₃⁻
            why: The two iodine atoms of I₂ fix this number with no other information.
          - text: Add 6 H₂O on the right
            why: There are six O atoms to place only once there are two iodate ions.
          - text: Add 12 H⁺ on the left
            why: The twelve H atoms are needed only because of the added water.
          - text: Add 10 e⁻ on the left
            why: The charge can be totaled only when all the ions, H⁺ included, are in place.
        steps:
          - title: Balance the element that changes
            text: |
              One I₂ needs two IO₃⁻ ions. This comes before oxygen, because it changes how many O atoms there are.
          - title: Balance the other atoms from the solvent
            text: |
              The $2 \times 3 = 6$ O atoms leave as 6 H₂O. That water contains 12 H atoms, which the acid supplies as 12 H⁺.
          - title: Balance the charge
            text: |
              The left now totals $12 - 2 = 10$ and the right is neutral, so the left needs ten electrons.
              $$\begin{gathered} \ce{2IO3- + 12H+ + 10e-} \\ \ce{-> I2 + 6H2O} \end{gathered}$$
        takeaway: Each move in balancing a half-reaction upsets only what a later move will fix.
      - id: acid-in-balanced-equation
        title: The acid used in a redox equation
        skill: 2
        kind: chain
        variants:
          - {ox: NO₃⁻, red: NO, o: 2, q1: -1, q2: 0, s1: 5, s2: 2, A: Cu, B: Cu²⁺}
          - {ox: MnO₄⁻, red: Mn²⁺, o: 4, q1: -1, q2: 2, s1: 7, s2: 2, A: Sn²⁺, B: Sn⁴⁺}
          - {ox: VO₂⁺, red: VO²⁺, o: 1, q1: 1, q2: 2, s1: 5, s2: 4, A: Zn, B: Zn²⁺}
        let:
          n: 2 * o + q1 - q2
        prompt: |
          This unbalanced reaction takes place in acidic solution.

          @{ox} + @{A} → @{red} + @{B}

          When it is completed with H⁺ and H₂O and balanced with the smallest whole numbers, what is the coefficient of H⁺?
        number:
          answer: 4 * o
          slips:
            - value: 2 * o
              why: That balances the atoms but not the charge. The two halves must be scaled to the same number of electrons.
        verify: 2 * q1 + answer == 2 * q2 + 2 * (s1 - s2)
        steps:
          - title: Balance the atoms of the half that contains oxygen
            text: |
              Turning @{ox} into @{red} frees @{plural(o, "O atom")}. Add @{o} H₂O on the right, and so @{2 * o} H⁺ on the left.
          - title: Count the electrons in each half
            text: |
              That half has a charge of @{2 * o + q1} on the left and @{q2} on the right, so it takes @{plural(n, "electron")}. Each @{A} gives up two in becoming @{B}.
          - title: Scale the halves to the same electrons
            text: |
              They match at @{2 * n} electrons, with 2 @{ox} for every @{n} @{A}. The acid doubles too, to $2 \times @{2 * o} = @{4 * o}$ H⁺, and makes @{2 * o} H₂O.
        takeaway: A redox equation can have every atom balanced and still be wrong, so match the electrons too.
      - id: balance-in-base
        title: A redox equation in basic solution
        skill: 2
        kind: chain
        prompt: |
          This unbalanced reaction takes place in **basic** solution.
          $$\begin{gathered} \ce{MnO4- + SO3^2-} \\ \ce{-> MnO2 + SO4^2-} \end{gathered}$$
          When it is balanced with the smallest whole numbers, how does hydroxide appear?
        choice:
          right: 2 OH⁻, as a product
          wrong:
            - text: 2 OH⁻, as a reactant
              why: That swaps H⁺ for OH⁻ in place. On that side they combine into water, and free OH⁻ is left on the other.
            - text: 8 OH⁻, as a product
              why: The reduction makes eight, but the oxidation uses six of them, which must be canceled.
            - text: 6 OH⁻, as a reactant
              why: That is what the sulfite's half uses. The permanganate's half makes even more.
        steps:
          - title: Balance each half as if in acid
            text: |
              Use water for oxygen, H⁺ for hydrogen and electrons for charge.
              $$\begin{gathered} \ce{MnO4- + 4H+ + 3e-} \\ \ce{-> MnO2 + 2H2O} \end{gathered}$$
              $$\begin{gathered} \ce{SO3^2- + H2O} \\ \ce{-> SO4^2- + 2H+ + 2e-} \end{gathered}$$
          - title: Match the electrons and add
            text: |
              Six electrons need two of the reduction and three of the oxidation. Canceling leaves $8 - 6 = 2$ H⁺ on the left and $4 - 3 = 1$ H₂O on the right.
          - title: Remove the acid with hydroxide
            text: |
              Add 2 OH⁻ to both sides. On the left they make 2 H₂O, one of which cancels.
              $$\begin{gathered} \ce{2MnO4- + 3SO3^2- + H2O} \\ \ce{-> 2MnO2 + 3SO4^2- + 2OH-} \end{gathered}$$
          - title: Check the charge
            text: |
              The left totals $-2 - 6 = -8$, and the right totals $-6 - 2 = -8$.
        takeaway: In base, hydroxide ends up on the side opposite to where H⁺ would have been.
  - id: cells-and-electrolysis
    title: Cells and Electrolysis
    cards:
      - title: The higher potential takes the electrons
        text: |
          A **standard reduction potential** measures how strongly a species attracts electrons. A species on the left of one half-reaction can oxidize the species on the right of any half-reaction with a lower potential.

          In a galvanic cell, the higher one is reduced at the **cathode**, and the lower one runs backward at the **anode**.
          $$E^\circ = E^\circ_\text{cathode} - E^\circ_\text{anode}$$
          Copper (+0.34 V) and iron (−0.44 V) give 0.78 V. Never multiply a potential by a coefficient.
      - title: Concentration changes the voltage
        text: |
          Standard potentials are for 1 M solutions. For other concentrations at 25 °C, use the **Nernst equation**, in volts.
          $$E = E^\circ - \frac{0.0592}{n}\log Q$$
          Here $n$ counts the electrons in the balanced equation. The quotient $Q$ is dissolved products over dissolved reactants, each raised to its coefficient.

          With $n = 2$ and $Q = 100$, the logarithm is 2, so the cell runs about 0.06 V below its standard value.
      - title: A current delivers moles of electrons
        text: |
          In **electrolysis**, a current of $I$ amperes for $t$ **seconds** supplies $It$ coulombs. One mole of electrons carries 96,485 C, which is Faraday's constant.

          A current of 2.00 A for one hour gives
          $$\frac{2.00 \times 3600}{96{,}485} = 0.0746\ \text{mol}$$
          A metal ion needs one electron for each unit of its charge. So this could deposit 0.0746 mol of silver from Ag⁺, but only half as many moles of zinc from Zn²⁺.
    problems:
      - id: standard-cell-voltage
        title: The voltage of a two-metal cell
        skill: 3
        variants:
          - {h1: Ni²⁺ + 2 e⁻ → Ni, E1: -0.25, n1: 2, h2: Ag⁺ + e⁻ → Ag, E2: 0.80, n2: 1, cat: silver, an: nickel}
          - {h1: Cu²⁺ + 2 e⁻ → Cu, E1: 0.34, n1: 2, h2: Al³⁺ + 3 e⁻ → Al, E2: -1.66, n2: 3, cat: copper, an: aluminum}
          - {h1: Cr³⁺ + 3 e⁻ → Cr, E1: -0.74, n1: 3, h2: Pb²⁺ + 2 e⁻ → Pb, E2: -0.13, n2: 2, cat: lead, an: chromium}
        prompt: |
          A galvanic cell is built from these two half-cells. What is its standard voltage?

          | Half-reaction | $E^\circ$ (V) |
          |---|---|
          | @{h1} | $@{E1}$ |
          | @{h2} | $@{E2}$ |
        number:
          answer: abs(E1 - E2)
          decimals: 2
          unit: V
          slips:
            - value: E1 + E2
              why: That adds two reduction potentials, but one half-reaction has to run backward.
            - value: abs(n2 * E1 - n1 * E2)
              why: That scales the potentials along with the half-reactions. A voltage is energy per charge, so it does not scale.
        verify: 'G = n2 * (-n1 * 96485 * E1) - n1 * (-n2 * 96485 * E2); near(answer * n1 * n2 * 96485, abs(G))'
        steps:
          - title: Decide which metal ion is reduced
            text: |
              The @{cat} half-reaction has the higher potential, so it takes the electrons. That makes @{cat} the cathode and @{an} the anode.
          - title: Consider the different numbers of electrons
            text: |
              The halves must be scaled to @{n1 * n2} electrons to balance the equation. That multiplies energy and charge alike, so each potential stays as it is.
          - title: Find the gap between the potentials
            text: |
              Take the cathode's minus the anode's.
              $$E^\circ = @{fix(max(E1, E2), 2)} - (@{fix(min(E1, E2), 2)}) = @{fix(abs(E1 - E2), 2)}\ \text{V}$$
        takeaway: A galvanic cell's standard voltage is the higher reduction potential minus the lower.
      - id: selective-oxidizer
        title: Oxidizing one ion but not another
        skill: 3
        kind: chain
        prompt: |
          Under standard conditions, which species oxidizes I⁻ to I₂ but does **not** oxidize Br⁻ to Br₂?

          | Half-reaction | $E^\circ$ (V) |
          |---|---|
          | Cl₂ + 2 e⁻ → 2 Cl⁻ | 1.36 |
          | Br₂ + 2 e⁻ → 2 Br⁻ | 1.07 |
          | Fe³⁺ + e⁻ → Fe²⁺ | 0.77 |
          | I₂ + 2 e⁻ → 2 I⁻ | 0.54 |
          | Sn⁴⁺ + 2 e⁻ → Sn²⁺ | 0.15 |
        choice:
          right: Fe³⁺
          wrong:
            - text: Fe²⁺
              why: That is the right row but the wrong side. Fe²⁺ is what remains after the electron has been taken.
            - text: Cl₂
              why: Its potential is above those of both iodine and bromine, so it oxidizes both ions.
            - text: Sn⁴⁺
              why: Its potential is below iodine's, so it oxidizes neither ion.
        steps:
          - title: Say what makes an oxidation spontaneous
            text: |
              The oxidizer is reduced, so it must be on the left of its row. Its potential minus that of the halogen must be positive.
          - title: Turn the two demands into a range
            text: |
              To oxidize I⁻, the potential must be above 0.54 V. To spare Br⁻, it must be below 1.07 V.
          - title: Test the one candidate in that range
            text: |
              With Fe³⁺, iodide gives $0.77 - 0.54 = 0.23$ V, which is spontaneous. Bromide gives $0.77 - 1.07 = -0.30$ V, which is not.
        takeaway: An oxidizer attacks only the reduced forms of couples with lower potentials than its own.
      - id: aluminum-from-smelter
        title: The output of an aluminum cell
        skill: 4
        variants:
          - {kA: 150, h: 8.00, p: 92}
          - {kA: 300, h: 6.00, p: 94}
          - {kA: 80.0, h: 12.0, p: 88}
        let:
          Q: kA * 1000 * h * 3600
          ne: Q * p / 100 / 96485
          m: ne / 3 * 0.02698
        prompt: |
          An industrial cell reduces Al³⁺ to aluminum (26.98 g/mol) with a current of @{kA} kA. Only @{p}% of the charge ends up producing metal. What mass of aluminum is made in @{h} hours? Faraday's constant is 96,485 C/mol.
        number:
          answer: m
          significant: 3
          unit: kg
          slips:
            - value: 3 * m
              why: That makes one atom from each electron. An Al³⁺ ion needs three.
            - value: m * 100 / p
              why: That lets all of the charge make metal, but @{100 - p}% of it is wasted.
        verify: near(answer / (26.98 * 1.66054e-27) * 3 * 1.602177e-19 / (h * 3600) / (kA * 10), p, 0.0001)
        steps:
          - title: Find the charge that passes
            text: |
              Use amperes and seconds, and @{h} hours is @{commas(h * 3600)} s.
              $$\begin{aligned} It &= @{commas(kA * 1000)} \times @{commas(h * 3600)} \\ &= @{sci(Q, 4)}\ \text{C} \end{aligned}$$
          - title: Count the electrons that do useful work
            text: |
              Take @{p}% of the charge and divide by the charge on one mole.
              $$\begin{aligned} n &= \frac{(@{p / 100})(@{sci(Q, 4)})}{96{,}485} \\ &\approx @{commas(ne)}\ \text{mol} \end{aligned}$$
          - title: Convert electrons to metal
            text: |
              Three moles of electrons make one mole of aluminum, which is 0.02698 kg.
              $$\frac{@{commas(ne)}}{3} \times 0.02698 \approx @{sig(m, 3)}\ \text{kg}$$
        takeaway: Charge gives moles of electrons, and dividing by the ion's charge gives moles of metal.
      - id: voltage-from-concentrations
        title: A cell's voltage at other concentrations
        skill: 3
        kind: chain
        variants:
          - {cu: 0.50, ag: 0.0020}
          - {cu: 0.00010, ag: 0.10}
          - {cu: 0.20, ag: 0.010}
        let:
          Q: cu / ag^2
          E: 0.46 - 0.0296 * log10(Q)
        prompt: |
          A galvanic cell at 25 °C has copper in @{cu} M Cu²⁺ and silver in @{ag} M Ag⁺. The standard reduction potentials are +0.34 V for Cu²⁺ and +0.80 V for Ag⁺. What is the cell's voltage? Assume ideal solutions, and use 0.0592 V in the Nernst equation.
        number:
          answer: E
          decimals: 2
          unit: V
          slips:
            - value: 0.46 - 0.0296 * log10(cu / ag)
              why: That does not square [Ag⁺], although two silver ions react with each copper atom.
            - value: 0.46 + 0.0296 * log10(Q)
              why: That has the quotient upside down. Cu²⁺ is the product, so it goes on top.
            - value: 0.46 - 0.0592 * log10(Q)
              why: That takes $n$ as 1, but the balanced equation moves two electrons.
        verify: near(answer, (0.80 + 0.0592 * log10(ag)) - (0.34 + 0.0592 / 2 * log10(cu)))
        steps:
          - title: Write the cell reaction
            text: |
              Silver has the higher potential, so its ions are reduced. Two electrons move, and $E^\circ = 0.80 - 0.34 = 0.46$ V.
              $$\ce{Cu + 2Ag+ -> Cu^2+ + 2Ag}$$
          - title: Evaluate the reaction quotient
            text: |
              The solid metals are left out, and silver's coefficient becomes a power.
              $$Q = \frac{@{cu}}{(@{ag})^2} = @{Q > 1 ? commas(Q) : fix(Q, 3)}$$
          - title: Correct the standard voltage
            text: |
              The logarithm of $Q$ is $@{fix(log10(Q), 2)}$. @{Q > 1 ? "A shortage of reactant weakens" : "A shortage of product strengthens"} the drive to react.
              $$\begin{aligned} E &= 0.46 - \frac{0.0592}{2} \times @{par(fix(log10(Q), 2))} \\ &\approx @{fix(E, 2)}\ \text{V} \end{aligned}$$
        takeaway: Take n and the powers in Q from the same balanced equation.
      - id: time-to-plate-a-layer
        title: The time to plate a given thickness
        skill: 4
        kind: chain
        variants:
          - {metal: nickel, ion: Ni²⁺, z: 2, M: 58.69, d: 8.91, A: 150, um: 20.0, I: 3.00}
          - {metal: gold, ion: Au³⁺, z: 3, M: 197.0, d: 19.3, A: 40.0, um: 2.50, I: 0.200}
          - {metal: copper, ion: Cu²⁺, z: 2, M: 63.55, d: 8.96, A: 200, um: 35.0, I: 4.00}
        let:
          V: A * um / 10000
          n: V * d / M
          Q: n * z * 96485
        prompt: |
          A part with a total surface area of @{A} cm² is to be coated with @{metal} (@{M} g/mol, @{d} g/cm³) to a thickness of @{um} µm. How long must a current of @{I} A flow, if it all goes to reducing @{ion}?

          One micrometer is $10^{-4}$ cm, and Faraday's constant is 96,485 C/mol.
        number:
          answer: Q / I / 60
          significant: 3
          unit: min
          slips:
            - value: Q / z / I / 60
              why: That allows one electron for each atom, but @{ion} needs @{z}.
            - value: Q / I
              why: That is the time in seconds.
            - value: Q / d / I / 60
              why: That uses the layer's volume as its mass, leaving out the density.
        verify: near(ode(f(t, h) = I * 60 / 96485 / z * M / d / A * 10000, 0, 0, answer), um)
        steps:
          - title: Find the mass of the coating
            text: |
              Its volume is area times thickness, $@{A} \times @{sig(um / 10000, 3)} = @{sig(V, 3)}$ cm³.
              $$m = @{sig(V, 3)} \times @{d} = @{sig(V * d, 4)}\ \text{g}$$
          - title: Count the electrons needed to deposit it
            text: |
              Each atom of @{metal} takes @{z} of them.
              $$@{z} \times \frac{@{sig(V * d, 4)}}{@{M}} = @{sig(n * z, 4)}\ \text{mol}$$
          - title: Turn the electrons into a charge
            text: |
              Every mole carries 96,485 C.
              $$@{sig(n * z, 4)} \times 96{,}485 \approx @{sig(Q, 4)}\ \text{C}$$
          - title: Find how long the current takes to deliver it
            text: |
              The supply passes @{I} C each second, and a minute is 60 seconds.
              $$t = \frac{@{sig(Q, 4)}}{@{I} \times 60} \approx @{sig(Q / I / 60, 3)}\ \text{min}$$
        takeaway: Work backward from the layer through its mass, moles and electrons to a charge and a time.
  - id: nuclear-change
    title: Nuclear Change
    cards:
      - title: Two totals are conserved
        text: |
          In a nuclear equation, the **mass numbers** add up to the same total on both sides, and so do the **charges**. A nucleus's charge is its atomic number.

          | Particle | Mass number | Charge |
          |---|---|---|
          | Alpha | 4 | +2 |
          | Beta (electron) | 0 | −1 |
          | Positron | 0 | +1 |
          | Neutron | 1 | 0 |
          | Gamma ray | 0 | 0 |

          When polonium-210 (atomic number 84) emits an alpha particle, the nucleus left has a mass number of 206 and an atomic number of 82. It is lead-206.
      - title: Half-life
        text: |
          In each **half-life**, half of the remaining nuclei decay. After $n$ half-lives, whole or not, the fraction left is
          $$\frac{N}{N_0} = \left(\frac{1}{2}\right)^n$$
          A sample's **activity**, its decays per second, falls by the same fraction.

          With a half-life of 4 days, 6 days is 1.5 half-lives and leaves $0.5^{1.5} \approx 0.35$. To find $n$ from a fraction, use logarithms. If 20% is left,
          $$n = \frac{\ln(0.20)}{\ln(0.5)} \approx 2.3$$
    problems:
      - id: name-the-emission
        title: What four nuclei emit
        skill: 5
        prompt: |
          Each change happens by the emission of one kind of radiation. Match them.

          The atomic numbers are O 8, F 9, I 53, Xe 54, Rn 86 and Ra 88.
        match:
          - left: Ra-226 becomes Rn-222
            right: An alpha particle
            why: The mass number falls by 4 and the atomic number by 2.
          - left: I-131 becomes Xe-131
            right: A beta particle (electron)
            why: The nucleus gains one positive charge, so one negative charge must leave.
          - left: F-18 becomes O-18
            right: A positron
            why: The nucleus loses one positive charge but keeps its mass number.
          - left: Excited Xe-131 stays Xe-131
            right: A gamma ray
            why: Only energy leaves, so neither number changes.
        steps:
          - title: Compare the mass numbers before and after
            text: |
              Only radium's changes, by $226 - 222 = 4$. It also loses $88 - 86 = 2$ protons, which fits an alpha particle.
          - title: Find the charge carried off in the others
            text: |
              Subtract the new atomic number from the old. Iodine gives $53 - 54 = -1$, fluorine gives $9 - 8 = 1$, and xenon gives 0.
          - title: Name each emission from its charge
            text: |
              With a mass number of zero, a charge of −1 is an electron and +1 is a positron. No charge at all is a gamma ray.
        takeaway: Emitting an electron raises the atomic number, and emitting a positron lowers it.
      - id: activity-remaining
        title: A medical isotope after a delay
        skill: 6
        variants:
          - {iso: iodine-131, T: 8.02, u: days, A: 400, t: 20.0}
          - {iso: technetium-99m, T: 6.01, u: hours, A: 750, t: 21.0}
          - {iso: fluorine-18, T: 110, u: minutes, A: 370, t: 180}
        let:
          n: t / T
        prompt: |
          A sample of @{iso} has an activity of @{A} megabecquerels (MBq) and a half-life of @{T} @{u}. What is its activity @{t} @{u} later?
        number:
          answer: A * 0.5^n
          significant: 3
          tolerance: 1%
          unit: MBq
          slips:
            - value: A * 0.5^floor(n)
              why: That counts only whole half-lives. Decay goes on smoothly between them.
            - value: A * exp(-n)
              why: That shrinks the activity by a factor of $e$ in each half-life, rather than by a factor of 2.
            - value: A * (1 - 0.5^n)
              why: That is the activity that has been lost.
        verify: near(ode(f(s, y) = -0.693147 / T * y, 0, A, t), answer, 0.0001)
        steps:
          - title: Measure the delay in half-lives
            text: |
              The count does not have to be a whole number.
              $$n = \frac{@{t}}{@{T}} \approx @{fix(n, 3)}$$
          - title: Halve the activity that many times
            text: |
              Activity is proportional to the number of nuclei that remain.
              $$@{A} \times 0.5^{@{fix(n, 3)}} \approx @{sig(A * 0.5^n, 3)}\ \text{MBq}$$
          - title: Check against the nearest whole half-lives
            text: |
              After @{floor(n)} the activity would be @{A * 0.5^floor(n)} MBq, and after @{floor(n) + 1} it would be @{A * 0.5^(floor(n) + 1)} MBq. The result lies between them.
        takeaway: The fraction remaining is one half raised to the number of half-lives, whole or not.
      - id: other-fission-fragment
        title: The missing fragment of a fission
        skill: 5
        kind: chain
        variants:
          - {el: xenon, A: 140, Z: 54, k: 2, name: strontium}
          - {el: tellurium, A: 137, Z: 52, k: 2, name: zirconium}
          - {el: barium, A: 144, Z: 56, k: 3, name: krypton}
        let:
          B: 236 - A - k
        prompt: |
          A nucleus of uranium-235 (atomic number 92) absorbs one neutron and splits. The products are @{el}-@{A} (atomic number @{Z}), @{k} free neutrons and one other nucleus. How many **neutrons** are in that other nucleus?
        number:
          answer: B - (92 - Z)
          slips:
            - value: B
              why: That is its mass number, which includes its protons.
            - value: B - 1 - (92 - Z)
              why: That forgets the neutron that was absorbed at the start.
            - value: B + k - (92 - Z)
              why: That forgets the @{k} neutrons that fly free.
        verify: (235 - 92) + 1 == (A - Z) + k + answer
        steps:
          - title: Balance the mass numbers
            text: |
              The uranium and the absorbed neutron total 236. Each free neutron carries away one unit.
              $$236 - @{A} - @{k} = @{B}$$
          - title: Balance the charges
            text: |
              Neutrons have no charge, so the two fragments share all 92 protons. The unknown has $92 - @{Z} = @{92 - Z}$, which makes it @{name}-@{B}.
          - title: Take the protons out of the mass number
            text: |
              What remains of the nucleus is neutrons.
              $$@{B} - @{92 - Z} = @{B - 92 + Z}$$
        takeaway: In a fission equation, count the neutron that goes in as well as those that come out.
      - id: count-decays-in-series
        title: The steps of a decay series
        skill: 5
        kind: chain
        variants:
          - {iso: Uranium, A: 238, Z: 92, B: 206}
          - {iso: Thorium, A: 232, Z: 90, B: 208}
          - {iso: Uranium, A: 235, Z: 92, B: 207}
        let:
          a: (A - B) / 4
          b: 82 - (Z - 2 * a)
        prompt: |
          @{iso}-@{A} (atomic number @{Z}) turns into lead-@{B} (atomic number 82) by a series of alpha decays and beta (electron) decays. How many of each occur?
        choice:
          show: '@{it[1]} alpha and @{it[2]} beta'
          right: {value: '[a, b]'}
          wrong:
            - value: '[(Z - 82) / 2, 0]'
              why: That reaches the right element, but it lowers the mass number by only @{2 * (Z - 82)}.
            - value: '[a, Z - 82]'
              why: That credits the whole change in atomic number to beta decay, but each alpha particle removes two protons.
            - value: '[a, Z - 82 - a]'
              why: That has every decay lower the atomic number by one. An alpha lowers it by two, and a beta raises it.
        verify: '[A, Z] + answer[1] * [-4, -2] + answer[2] * [0, 1] == [B, 82]'
        steps:
          - title: Start with the number that only one kind of decay changes
            text: |
              Beta decay leaves the mass number alone, and each alpha decay lowers it by 4.
              $$\frac{@{A} - @{B}}{4} = @{a}$$
          - title: See where the alpha decays alone would lead
            text: |
              Each removes two protons, so the atomic number would fall to $@{Z} - 2 \times @{a} = @{Z - 2 * a}$, which is below that of lead.
          - title: Make up the difference with beta decays
            text: |
              Each turns a neutron into a proton, so it takes $82 - @{Z - 2 * a} = @{b}$ of them.
        takeaway: Get the alpha decays from the mass number, and then the beta decays from the atomic number.
      - id: age-of-a-zircon
        title: Dating a crystal from its lead
        skill: 6
        kind: chain
        variants:
          - {U: 50.0, Pb: 12.0}
          - {U: 80.0, Pb: 35.0}
          - {U: 64.0, Pb: 9.50}
        let:
          a: U / 238
          b: Pb / 206
          f: a / (a + b)
          n: log(f) / log(0.5)
        prompt: |
          A mineral sample holds @{U} µg of uranium-238 (238 g/mol) and @{Pb} µg of lead-206 (206 g/mol). Each uranium atom that decays ends up as one lead atom, with a half-life of 4.47 billion years. How old is the sample, if it formed with no lead and has neither gained nor lost either element since?
        number:
          answer: 4.47 * n
          decimals: 2
          tolerance: 0.02
          unit: billion years
          slips:
            - value: 4.47 * log2(1 + Pb / U)
              why: That adds the masses. A lead atom is lighter than the uranium atom that it came from, so compare moles.
            - value: 4.47 * log2(a / b)
              why: That uses lead over uranium as the fraction remaining. The fraction is the uranium now over the uranium at the start.
            - value: 4.47 * 2 * (1 - f)
              why: That has the uranium decay at a steady rate, but it decayed faster when there was more of it.
        verify: near(integrate(g(t) = log(2) / 4.47 * U / 238 * 2^(t / 4.47), 0, answer) * 206, Pb, 0.0001)
        steps:
          - title: Count the atoms of each kind
            text: |
              Decay trades atoms one for one, not grams, so convert to micromoles. There are $@{U}/238 = @{fix(a, 4)}$ of uranium and $@{Pb}/206 = @{fix(b, 4)}$ of lead.
          - title: Find the fraction of the uranium that is left
            text: |
              Every lead atom was once uranium, so the original amount is the sum of the two.
              $$\frac{@{fix(a, 4)}}{@{fix(a, 4)} + @{fix(b, 4)}} \approx @{fix(f, 3)}$$
          - title: Find how many half-lives give that fraction
            text: |
              Solve $0.5^n = @{fix(f, 3)}$ with logarithms.
              $$n = \frac{\ln(@{fix(f, 3)})}{\ln(0.5)} \approx @{fix(n, 3)}$$
          - title: Convert half-lives to years
            text: |
              More than half of the uranium remains, so the age is under one half-life. In billions of years,
              $$@{fix(n, 3)} \times 4.47 \approx @{fix(4.47 * n, 2)}$$
        takeaway: The parent atoms at the start are those left now plus the daughter atoms that they became.
