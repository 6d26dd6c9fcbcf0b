skills:
  - Tell ionic, metallic, polar and nonpolar covalent bonding apart
  - Read bond length and bond energy from a potential energy curve
  - Explain the properties of ionic solids, metals and alloys by their structure
  - Build and judge Lewis diagrams
  - Use resonance, formal charge and bond order
  - Predict shape, bond angles, hybridization and polarity
lessons:
  - id: bonds-and-energy
    title: Bonds and Their Energy
    cards:
      - title: Where the valence electrons go
        text: |
          In a **metal**, valence electrons are shared by the whole solid, so it conducts. In an **ionic** compound they are transferred. The ions form a high-melting lattice that conducts only when melted or dissolved. In a **covalent** bond, two atoms share a pair, and neutral molecules do not conduct even as a liquid.

          A metal with a nonmetal is usually ionic, but measured properties outrank that rule of thumb.
      - title: Sharing is seldom equal
        text: |
          Electronegativity rises across a period and falls down a group, peaking at fluorine. In a covalent bond, the more electronegative atom takes a partial negative charge, δ−. The greater the difference, the more **polar** the bond.

          So H–F is more polar than H–Br, with the halogen δ− in both. A bond between identical atoms, as in F₂, is nonpolar.
      - title: A bond is an energy well
        text: |
          As two atoms approach, each nucleus attracts the other's electrons and the potential energy falls. Very close together, repulsion takes over and it rises steeply.

          The distance at the minimum is the **bond length**, and the depth below zero is the **bond energy**. For HCl they are 127 pm and 431 kJ/mol.

          Larger atoms generally make longer, weaker bonds. More shared pairs make a shorter, stronger bond.
        figures:
          - alt: Potential energy falls steeply to a minimum of −431 kJ/mol at 127 pm, then rises toward zero.
            plot: |
              x 0..400 "Distance (pm)" step=100
              y -600..200 "Energy (kJ/mol)" step=200
              axes height=140
              fn 431*((1 - exp(-0.019*(x - 127)))^2 - 1) on=60..400
              point 127,-431 "bond" below
    problems:
      - id: bonding-models
        title: Four substances, four kinds of bonding
        skill: 1
        prompt: |
          Match each substance to the best description of its bonding electrons. Strontium is a group 2 metal, and iodine and chlorine are halogens.
        match:
          - left: Sr
            right: Spread over a lattice of cations
            why: Metal atoms hold their valence electrons loosely and pool them.
          - left: SrCl₂
            right: Transferred between atoms
            why: Chlorine is far more electronegative than strontium, so ions form.
          - left: ICl
            right: Shared unequally by two atoms
            why: Both are nonmetals, but the smaller Cl atom pulls harder on the pair.
          - left: I₂
            right: Shared equally by two atoms
            why: Identical atoms have identical electronegativities.
        steps:
          - title: Sort the substances by their kinds of atom
            text: |
              Sr has only metal atoms, SrCl₂ has a metal and a nonmetal, and ICl and I₂ have only nonmetals.
          - title: Follow the metal's electrons
            text: |
              Strontium holds its two valence electrons weakly. Among other Sr atoms they roam through the solid. Beside chlorine they are lost, giving Sr²⁺ and Cl⁻.
          - title: Compare the two covalent bonds
            text: |
              Electronegativity falls down a group, so Cl outpulls I and the bond in ICl is polar. In I₂ neither atom wins.
        takeaway: The kinds of atom and their difference in electronegativity suggest where the bonding electrons are.
      - id: most-polar-bond
        title: Bond polarity from the periodic table
        skill: 1
        prompt: |
          Part of the periodic table is shown. Which choice names the most polar of the bonds N–O, P–O, Si–O and Si–S, and the atom in it with a partial **positive** charge?

          | Group 14 | Group 15 | Group 16 |
          |---|---|---|
          | C | N | O |
          | Si | P | S |
        choice:
          right: Si–O, with Si partially positive
          wrong:
            - text: Si–O, with O partially positive
              why: Oxygen is the more electronegative atom, so it gains electron density and is partially negative.
            - text: N–O, with N partially positive
              why: Both atoms are very electronegative, but polarity depends on the difference, which is small here.
            - text: Si–S, with Si partially positive
              why: Sulfur lies below oxygen and is less electronegative, so it differs less from silicon.
        steps:
          - title: Locate the extremes of electronegativity
            text: |
              Electronegativity rises to the right and toward the top. Among these six elements, O is highest and Si is lowest.
          - title: Find the bond with the widest gap
            text: |
              Si–O joins the two extremes. Replacing Si with P or N, or O with S, narrows the gap.
          - title: Place the partial charges
            text: |
              The shared electrons shift toward oxygen, leaving silicon partially positive.
        takeaway: A bond's polarity comes from the difference in electronegativity, not from either value alone.
      - id: energy-of-one-bond
        title: The energy to break one molecule
        skill: 2
        kind: chain
        variants:
          - {D: 500, r: 121, a: 0.026}
          - {D: 300, r: 161, a: 0.018}
          - {D: 150, r: 267, a: 0.019}
        prompt: |
          The graph shows the potential energy of two atoms against the distance between their nuclei. About how much energy is needed to break the bond in **one molecule**? Avogadro's number is $6.02 \times 10^{23}\ \text{mol}^{-1}$.
        figures:
          - alt: The curve falls from +200 kJ/mol at short distance to a minimum of −@{D} kJ/mol at @{r} pm, then levels off at zero.
            plot: |
              x 0..500 "Distance (pm)" step=100
              y -600..200 "Energy (kJ/mol)" step=100
              axes height=190
              fn @{D}*((1 - exp(-@{a}*(x - @{r})))^2 - 1) on=60..500
        choice:
          show: '@{sci(it, 2)} J'
          right: {value: D * 1000 / 6.02e23}
          wrong:
            - value: D / 6.02e23
              why: That number is in kilojoules. The axis is in kJ/mol, so multiply by 1000 for joules.
            - value: (D + 200) * 1000 / 6.02e23
              why: That measures up to the top of the steep wall, where the atoms are squeezed together. Separated atoms are at zero.
            - value: D * 500 / 6.02e23
              why: That shares the energy between the two atoms. A mole of molecules has one mole of bonds.
        verify: abs(-D + answer * 6.02e20) < 0.01
        steps:
          - title: Find the bonded and the separated states
            text: |
              The molecule sits at the minimum, about $-@{D}$ kJ/mol. Far apart, the atoms do not interact and the curve levels off at zero.
          - title: Take the depth of the well
            text: |
              Breaking a mole of bonds means climbing from the minimum to zero, which takes @{D} kJ, or @{commas(D * 1000)} J.
          - title: Share it among the molecules
            text: |
              Each molecule has one bond, so divide by Avogadro's number.
              $$\frac{@{commas(D * 1000)}\ \text{J}}{6.02 \times 10^{23}} \approx @{sci(D * 1000 / 6.02e23, 2)}\ \text{J}$$
        takeaway: Bond energy is the depth of the well measured from the level of the separated atoms.
      - id: bonding-from-properties
        title: Classifying a substance from lab tests
        skill: 1
        variants:
          - {what: A compound of tin and chlorine, mp: −33, s: does not conduct, l: does not conduct, key: mol, liquid: 'The liquid does not conduct, so it holds neither free ions nor free electrons.', melt: 'It melts far below room temperature, so only weak attractions join its particles. They are neutral molecules, although tin is a metal. This is SnCl₄.'}
          - {what: A compound of lithium and hydrogen, mp: 689, s: does not conduct, l: conducts, key: ion, liquid: 'It conducts only once its particles can move, so the particles themselves carry the charge.', melt: 'A high melting point fits strong attractions throughout a lattice of ions. This is LiH, made of Li⁺ and H⁻.'}
          - {what: A substance made of two elements, mp: 183, s: conducts, l: conducts, key: met, liquid: 'It conducts while its atoms are fixed in place, so mobile electrons carry the charge.', melt: 'Metals melt over a very wide range, so a modest melting point is no objection. This is a solder of tin and lead.'}
        prompt: |
          @{what} melts at @{mp} °C. It @{s} electricity as a solid, and it @{l} as a liquid. Which model best fits these observations?
        choice:
          pick: key
          options:
            - id: mol
              text: Separate molecules with covalent bonds
              why: Neutral molecules carry no current, but this substance conducts as a liquid.
            - id: ion
              text: A lattice of cations and anions
              why: An ionic compound switches from insulator to conductor when it melts, and this substance does not.
            - id: met
              text: Cations among delocalized electrons
              why: Delocalized electrons would let the solid conduct.
            - id: net
              text: One continuous covalent network
              why: Melting a network means breaking covalent bonds, which typically takes a far higher temperature.
        steps:
          - title: Ask what conduction requires
            text: |
              A current needs charges that can move. Delocalized electrons move in both solid and liquid, ions move only in the liquid, and neutral molecules carry no charge.
          - title: Apply that to the two tests
            text: |
              @{liquid}
          - title: Check against the melting point
            text: |
              @{melt}
        takeaway: Conductivity and melting point are better evidence of bonding than a list of the elements.
      - id: squeezed-or-stretched
        title: Two atoms away from the minimum
        skill: 2
        variants:
          - {p: 172, key: apart, side: shorter, force: 'repulsion between the nuclei and between the inner electrons outweighs attraction', way: apart}
          - {p: 262, key: together, side: longer, force: 'the attraction of each nucleus for the shared electrons outweighs repulsion', way: together}
        let:
          U: 243 * ((1 - exp(-0.02 * (p - 199)))^2 - 1)
        prompt: |
          The graph shows the potential energy of two Cl atoms. They are momentarily at rest at the separation marked X. What happens immediately afterward?
        figures:
          - alt: The curve has its minimum of −243 kJ/mol at 199 pm. Point X is on the curve at @{p} pm and about −120 kJ/mol.
            plot: |
              x 100..450 "Distance (pm)" step=50
              y -300..200 "Energy (kJ/mol)" step=100
              fn 243*((1 - exp(-0.02*(x - 199)))^2 - 1) on=140..450
              point @{p},@{round(U)} "X" right
        choice:
          pick: key
          options:
            - id: apart
              text: They move apart, and potential energy falls
              why: X is to the right of the minimum, where attraction wins. Moving apart would raise the energy.
            - id: together
              text: They move closer, and potential energy falls
              why: A negative energy does not mean a net attraction. X is to the left of the minimum, where moving closer raises the energy.
            - id: apartup
              text: They move apart, and potential energy rises
              why: Atoms that start at rest gain kinetic energy as they move, so their potential energy has to fall.
            - id: togetherup
              text: They move closer, and potential energy rises
              why: The net force always points downhill on the curve, so from rest the potential energy cannot rise.
        steps:
          - title: Compare X with the bond length
            text: |
              The minimum is near 200 pm, where attraction and repulsion balance. At X the distance is @{side} than that.
          - title: Decide which force wins
            text: |
              At a distance @{side} than the bond length, @{force}. The atoms start to move @{way}.
          - title: Follow the curve
            text: |
              Moving @{way} takes them toward the minimum, so potential energy falls as it becomes kinetic energy.
        takeaway: The slope of the curve, not the sign of the energy, tells which way the atoms are pushed.
      - id: assign-three-curves
        title: Matching molecules to energy curves
        skill: 2
        kind: chain
        prompt: |
          The graph shows potential energy curves for H₂, N₂ and O₂, in no particular order. Which molecules give curves 1, 2 and 3, respectively?
        figures:
          - alt: Curve 1 has its minimum at 74 pm and −436 kJ/mol, curve 2 at 110 pm and −945 kJ/mol, and curve 3 at 121 pm and −498 kJ/mol.
            plot: |
              x 0..250 "Distance (pm)" step=50
              y -1200..300 "Energy (kJ/mol)" step=300
              axes height=200
              fn 436*((1 - exp(-0.0194*(x - 74)))^2 - 1) on=20..250 blue
              fn 945*((1 - exp(-0.027*(x - 110)))^2 - 1) on=60..250 orange dashed
              fn 498*((1 - exp(-0.0265*(x - 121)))^2 - 1) on=60..250 green
              text 68,-550 "1" blue
              text 110,-1060 "2" orange
              text 121,-610 "3" green
        choice:
          right: H₂, N₂, O₂
          wrong:
            - text: N₂, O₂, H₂
              why: That ranks length by bond order alone. H atoms are so small that their single bond is shorter than a triple bond between N atoms.
            - text: H₂, O₂, N₂
              why: O atoms are a little smaller than N atoms, but the triple bond of N₂ is shorter and much stronger than the double bond of O₂.
            - text: O₂, N₂, H₂
              why: That makes H₂ the longest for being a single bond. With only one occupied shell, its atoms get closest of all.
        steps:
          - title: Compare the sizes of the atoms
            text: |
              Hydrogen bonds with its first shell, and nitrogen and oxygen with their second. So H₂ has much the shortest bond, the minimum at about 75 pm on curve 1.
          - title: Compare the bond orders of the other two
            text: |
              N and O atoms are similar in size, so the number of shared pairs decides. N₂ has a triple bond and O₂ has a double bond.
          - title: Match bond order to the well
            text: |
              Three shared pairs pull the nuclei closer and hold them harder than two. N₂ is the deep curve 2, which leaves the longer, shallower curve 3 for O₂.
        takeaway: Atomic size sets the rough bond length, and bond order decides between atoms of similar size.
  - id: lattices-and-lewis
    title: Lattices and Lewis Diagrams
    cards:
      - title: Ionic lattices
        text: |
          In an ionic solid, each ion is surrounded by ions of opposite charge. The energy needed to separate them, the **lattice energy**, follows Coulomb's law.
          $$E \propto \frac{|q_1 q_2|}{d}$$
          Here $d$ is the sum of the two radii. Charge usually matters most. LiF and MgO have nearly the same spacing, but MgO's doubly charged ions give it almost four times the lattice energy.

          If a blow shifts one layer, like charges meet and the crystal splits.
      - title: Metals and alloys
        text: |
          A metal is an array of cations in a sea of mobile electrons. Layers can slide without losing that attraction, so metals bend.

          In a **substitutional** alloy such as brass, atoms of similar radius take each other's places. In an **interstitial** alloy such as steel, much smaller atoms fill gaps between the host's atoms. They hinder sliding, which makes the metal harder and less malleable. Both kinds keep the electron sea, and so both conduct.
      - title: A Lewis diagram is an electron budget
        text: |
          Add up the valence electrons, with one more for each negative charge and one fewer for each positive. Join the atoms, complete the outer octets, and put what is left on the central atom. If it falls short of eight, turn lone pairs into multiple bonds.

          NF₃ has $5 + 3(7) = 26$ electrons. Three F atoms take eight each, bonds included, leaving one lone pair on N.

          H holds two electrons. Period 2 atoms never exceed eight, but larger central atoms can. Given a choice, prefer four bonds to C, three to N, two to O and one to F.
    problems:
      - id: hammer-test
        title: Two solids under a hammer
        skill: 3
        prompt: |
          Silver and potassium fluoride both melt between 850 °C and 1000 °C. When struck with a hammer, a piece of silver flattens, but a crystal of KF shatters. What best explains the behavior of KF?
        choice:
          right: Shifting a layer puts ions of like charge side by side
          wrong:
            - text: Only weak forces hold one KF molecule to the next
              why: KF has no molecules, and its high melting point shows that the attractions in it are strong.
            - text: Shifting a layer snaps the covalent bonds between K and F
              why: K and F differ so much in electronegativity that they form ions rather than share pairs.
            - text: Its delocalized electrons cannot follow the moving layer
              why: The electrons in KF stay on their ions. Silver has the delocalized electrons, and they are why it bends.
        steps:
          - title: Use the melting points to rule out weak bonding
            text: |
              Both solids need a high temperature to melt, so both are strongly held. The difference must lie in what happens when layers move.
          - title: Slide a layer of the metal
            text: |
              Silver's cations are all alike, and the electron sea flows around them. The bonding is the same after the slide as before.
          - title: Slide a layer of the salt
            text: |
              K⁺ and F⁻ alternate. A shift of one place lines up K⁺ with K⁺ and F⁻ with F⁻, and their repulsion drives the layers apart.
        takeaway: Ionic solids are brittle because of how their charges are arranged, not because their bonds are weak.
      - id: lone-pairs-in-ion
        title: Counting every lone pair
        skill: 4
        variants:
          - {f: ClF₂⁺, c: Cl, vc: 7, k: 2, q: 1, adj: 'The positive charge removes one.'}
          - {f: BrF₄⁻, c: Br, vc: 7, k: 4, q: -1, adj: 'The negative charge adds one.'}
          - {f: SF₃⁺, c: S, vc: 6, k: 3, q: 1, adj: 'The positive charge removes one.'}
        let:
          tot: vc + 7 * k - q
          lp: tot / 2 - k
        prompt: |
          In the @{f} ion, each F atom is joined to the central @{c} atom by a single bond. How many lone pairs are in the complete Lewis diagram, counting all the atoms? A neutral @{c} atom has @{vc} valence electrons, and F has 7.
        number:
          answer: lp
          slips:
            - value: lp + q
              why: That applies the charge the wrong way. A cation has lost an electron, and an anion has gained one.
            - value: tot / 2
              why: That counts all the pairs, including the @{k} that form bonds.
            - value: lp - 3 * k
              why: That counts the central atom only. Each F atom has three lone pairs too.
        verify: vc - 2 * (answer - 3 * k) - k == q
        steps:
          - title: Total the valence electrons
            text: |
              Add the electrons of every atom. @{adj}
              $$@{vc} + @{k} \times 7 @{signed(-q)} = @{tot}$$
          - title: Take out the bonding electrons
            text: |
              The @{k} single bonds use @{2 * k} electrons, and all the rest are in lone pairs.
              $$\frac{@{tot} - @{2 * k}}{2} = @{lp}$$
          - title: Check that they all have a place
            text: |
              Each F needs three lone pairs for its octet, which takes @{3 * k}. The central atom holds the other @{lp - 3 * k}.
        takeaway: Adjust the electron total for the charge before placing any pairs.
      - id: rank-lattice-energy
        title: Ranking four ionic solids
        skill: 3
        prompt: |
          These four solids have the same arrangement of ions. Order them by the energy needed to separate one mole into gaseous ions, **least** first.

          | Cation | Radius (pm) | Anion | Radius (pm) |
          |---|---|---|---|
          | Na⁺ | 102 | F⁻ | 133 |
          | Rb⁺ | 152 | Br⁻ | 196 |
          | Ca²⁺ | 100 | O²⁻ | 140 |
          | Ba²⁺ | 135 | S²⁻ | 184 |
        order:
          - text: RbBr
            why: Its ions are singly charged and the farthest apart.
          - text: NaF
            why: It has the same charges as RbBr at a shorter distance.
          - text: BaS
            why: Its ions are farther apart than those of NaF, but the product of their charges is four times as large.
          - text: CaO
            why: It has the same charges as BaS at a shorter distance.
        verify: 1 / 348 < 1 / 235 and 1 / 235 < 4 / 319 and 4 / 319 < 4 / 240
        steps:
          - title: Group the solids by charge
            text: |
              The product of the charges has a size of 1 in RbBr and NaF, and 4 in BaS and CaO.
          - title: Add the radii to get each spacing
            text: |
              The centers are 348 pm apart in RbBr, 235 pm in NaF, 319 pm in BaS and 240 pm in CaO. Within each group, closer ions attract more strongly.
          - title: Weigh charge against distance
            text: |
              BaS has $319/235 \approx 1.4$ times the spacing of NaF but 4 times its charge product. Charge wins, so both doubly charged solids come above both singly charged ones.
        takeaway: Compare ionic charges first, and use the distance between ions to settle ties.
      - id: titanium-alloy
        title: What a small atom does to a metal
        skill: 3
        kind: chain
        prompt: |
          Titanium atoms have a radius of 147 pm. One alloy is made by adding a little niobium (146 pm) to titanium, and another by adding a little nitrogen (71 pm). Which alloy does the diagram show, and how does it compare with pure titanium?
        figures:
          - alt: Twelve large atoms of equal size form a regular array. Two much smaller atoms sit in gaps between them.
            diagram: |
              height 130
              circle 0,0 1 gray fill
              circle 2,0 1 gray fill
              circle 4,0 1 gray fill
              circle 6,0 1 gray fill
              circle 0,2 1 gray fill
              circle 2,2 1 gray fill
              circle 4,2 1 gray fill
              circle 6,2 1 gray fill
              circle 0,4 1 gray fill
              circle 2,4 1 gray fill
              circle 4,4 1 gray fill
              circle 6,4 1 gray fill
              circle 1,3 0.4 orange fill
              circle 5,1 0.4 orange fill
        choice:
          right: The nitrogen alloy, which is less malleable
          wrong:
            - text: The nitrogen alloy, which is an insulator
              why: A few nonmetal atoms in the gaps leave the sea of delocalized electrons in place, so the alloy still conducts.
            - text: The niobium alloy, which is less malleable
              why: Niobium atoms are as large as titanium atoms, so they replace them and cannot fit between them.
            - text: The nitrogen alloy, which is more malleable
              why: Small atoms do not act as ball bearings. They bond to their neighbors and pin the layers.
        steps:
          - title: See where the added atoms sit
            text: |
              No titanium atom has been replaced. The added atoms lie in the gaps, so the alloy is interstitial.
          - title: Compare the radii
            text: |
              Only an atom much smaller than the host fits a gap. Nitrogen has about half of titanium's radius, while niobium is the same size and would substitute.
          - title: Predict the effect on sliding
            text: |
              A metal changes shape when its layers slide. Atoms wedged between the layers resist that, so the alloy is harder and less malleable.
        takeaway: Small atoms fill the gaps of a metal lattice and stiffen it, while atoms of similar size substitute.
      - id: nitrosyl-fluoride
        title: Choosing a Lewis diagram
        skill: 4
        kind: chain
        prompt: |
          Which is the best Lewis diagram for ONF, in which nitrogen is the central atom? N, O and F have 5, 6 and 7 valence electrons.
        figures:
          - alt: Diagram 1 has two single bonds, three lone pairs on O and on F, and two on N. Diagram 2 has a single bond to O with three lone pairs, a double bond to F with two, and one lone pair on N. Diagram 3 has a double bond to O with two lone pairs, a single bond to F with three, and one lone pair on N. Diagram 4 has two single bonds, three lone pairs on O and on F, and one on N.
            diagram: |
              rect -1,1.9 4,4.9 gray thin
              rect 4.4,1.9 9.4,4.9 gray thin
              rect -1,-1.4 4,1.6 gray thin
              rect 4.4,-1.4 9.4,1.6 gray thin
              text 1.5,4.4 "Diagram 1" gray
              text 0,3 "O"
              text 1.5,3 "N"
              text 3,3 "F"
              line 0.4,3 1.1,3
              line 1.9,3 2.6,3
              text 0,3.42 "··"
              text 0,2.58 "··"
              text -0.4,3 ":"
              text 1.5,3.42 "··"
              text 1.5,2.58 "··"
              text 3,3.42 "··"
              text 3,2.58 "··"
              text 3.35,3 ":"
              text 6.9,4.4 "Diagram 2" gray
              text 5.4,3 "O"
              text 6.9,3 "N"
              text 8.4,3 "F"
              line 5.8,3 6.5,3
              line 7.3,3.08 8,3.08
              line 7.3,2.92 8,2.92
              text 5.4,3.42 "··"
              text 5.4,2.58 "··"
              text 5,3 ":"
              text 6.9,3.42 "··"
              text 8.4,3.42 "··"
              text 8.4,2.58 "··"
              text 1.5,1.1 "Diagram 3" gray
              text 0,-0.3 "O"
              text 1.5,-0.3 "N"
              text 3,-0.3 "F"
              line 0.4,-0.22 1.1,-0.22
              line 0.4,-0.38 1.1,-0.38
              line 1.9,-0.3 2.6,-0.3
              text 0,0.12 "··"
              text 0,-0.72 "··"
              text 1.5,0.12 "··"
              text 3,0.12 "··"
              text 3,-0.72 "··"
              text 3.35,-0.3 ":"
              text 6.9,1.1 "Diagram 4" gray
              text 5.4,-0.3 "O"
              text 6.9,-0.3 "N"
              text 8.4,-0.3 "F"
              line 5.8,-0.3 6.5,-0.3
              line 7.3,-0.3 8,-0.3
              text 5.4,0.12 "··"
              text 5.4,-0.72 "··"
              text 5,-0.3 ":"
              text 6.9,0.12 "··"
              text 8.4,0.12 "··"
              text 8.4,-0.72 "··"
              text 8.75,-0.3 ":"
        choice:
          pick: '"three"'
          shuffle: false
          options:
            - id: one
              text: Diagram 1
              why: Every atom has an octet, but the diagram uses 20 electrons and the molecule has only 18.
            - id: two
              text: Diagram 2
              why: The count and the octets are right, but it puts a formal charge of +1 on fluorine, the most electronegative atom.
            - id: three
              text: Diagram 3
              why: It has 18 electrons, three octets and no formal charges.
            - id: four
              text: Diagram 4
              why: It uses 18 electrons but leaves nitrogen with only six around it.
        steps:
          - title: Count the electrons available
            text: |
              The molecule has $6 + 5 + 7 = 18$ valence electrons, or nine pairs. Diagram 1 shows ten pairs, so it is out.
          - title: Check each octet
            text: |
              In Diagram 4, nitrogen has two bonds and one lone pair, only six electrons. A neighbor must share a second pair with it.
          - title: Decide which neighbor forms the double bond
            text: |
              Give each atom its lone electrons and half of its bonding ones. In Diagram 3, O then has 6, N has 5 and F has 7, just as the free atoms do. In Diagram 2, F has only 6 and O has 7, which separates charge and makes fluorine positive.
        takeaway: Test a Lewis diagram by its electron count, then its octets, then its formal charges.
      - id: unknown-central-atom
        title: Identifying a central atom
        skill: 4
        kind: chain
        variants:
          - {f: XF₅⁻, k: 5, lp: 1, q: -1, key: te, name: tellurium, adj: 'One of these is the extra electron that gives the ion its charge, so take it away.'}
          - {f: XF₃⁺, k: 3, lp: 2, q: 1, key: xe, name: xenon, adj: 'The ion has lost one electron, so add it back.'}
          - {f: XF₄⁻, k: 4, lp: 1, q: -1, key: sb, name: antimony, adj: 'One of these is the extra electron that gives the ion its charge, so take it away.'}
          - {f: XF₄⁺, k: 4, lp: 1, q: 1, key: io, name: iodine, adj: 'The ion has lost one electron, so add it back.'}
        let:
          tot: 8 * k + 2 * lp
          v: tot - 7 * k + q
        prompt: |
          In the Lewis diagram of the ion @{f}, the central atom X has @{k} single bonds and @{plural(lp, "lone pair")}. Each F atom has three lone pairs. Which element could X be?
        choice:
          pick: key
          options:
            - id: sb
              text: Sb (group 15)
              value: '5'
              why: With 5 valence electrons from X, the ion would have @{5 + 7 * k - q} once its charge is counted, not the @{tot} shown.
            - id: te
              text: Te (group 16)
              value: '6'
              why: With 6 valence electrons from X, the ion would have @{6 + 7 * k - q} once its charge is counted, not the @{tot} shown.
            - id: io
              text: I (group 17)
              value: '7'
              why: With 7 valence electrons from X, the ion would have @{7 + 7 * k - q} once its charge is counted, not the @{tot} shown.
            - id: xe
              text: Xe (group 18)
              value: '8'
              why: With 8 valence electrons from X, the ion would have @{8 + 7 * k - q} once its charge is counted, not the @{tot} shown.
        verify: answer - 2 * lp - k == q
        steps:
          - title: Count the electrons in the diagram
            text: |
              Each F accounts for eight, its bond included, and each lone pair on X for two.
              $$@{k} \times 8 + @{2 * lp} = @{tot}$$
          - title: Undo the charge
            text: |
              @{adj} The neutral atoms supplied $@{tot} @{signed(q)} = @{tot + q}$ electrons.
          - title: Subtract what the fluorine atoms brought
            text: |
              Each F has seven valence electrons, and the rest came from X.
              $$@{tot + q} - @{k} \times 7 = @{v}$$
              An atom with @{v} valence electrons is in group @{v + 10}, so X could be @{name}.
        takeaway: The electrons in a Lewis diagram equal those of the neutral atoms, adjusted for the charge.
  - id: resonance-and-shape
    title: Resonance and Molecular Shape
    cards:
      - title: Formal charge and resonance
        text: |
          An atom's **formal charge** is its valence electrons, minus its lone electrons, minus its number of bonds (a double bond counts as two). The best diagram keeps formal charges near zero and puts any negative one on the more electronegative atom.

          When equivalent diagrams exist, the real molecule is their **average** at all times. Ozone can be drawn with its double bond on either side. Three pairs are spread over two links, so both have a bond order of 1.5. A higher order means a shorter bond.
      - title: Electron domains set the shape
        text: |
          Each lone pair and each bonded atom is one **domain**, and domains spread apart. Lone pairs squeeze the bond angles a little.

          | Domains | Shapes with 0, 1 and 2 lone pairs |
          |---|---|
          | 2 (180°, sp) | linear |
          | 3 (120°, sp²) | trigonal planar, bent |
          | 4 (109.5°, sp³) | tetrahedral, trigonal pyramidal, bent |
          | 5 | trigonal bipyramidal, seesaw, T-shaped |
          | 6 | octahedral, square pyramidal, square planar |
      - title: Sigma bonds, pi bonds and polarity
        text: |
          Every link between two atoms has one **sigma** (σ) bond. A double bond adds one **pi** (π) bond, and a triple bond adds two.

          A molecule is **polar** unless its bond dipoles cancel. In O=C=O, carbon has two domains, so it is sp hybridized and linear, with two σ and two π bonds. The equal dipoles point opposite ways and cancel. In bent H₂O they do not.
    problems:
      - id: fluoride-shapes
        title: Shapes of four fluorides
        skill: 6
        prompt: |
          Match each species to its shape. The central atoms B, As, Se and Cl have 3, 5, 6 and 7 valence electrons.
        match:
          - left: BF₄⁻
            right: Tetrahedral
            why: Boron has four bonds and no lone pair.
          - left: SeF₄
            right: Seesaw
            why: Four bonds and one lone pair make five domains.
          - left: AsF₃
            right: Trigonal pyramidal
            why: Three bonds and one lone pair make four domains.
          - left: ClF₃
            right: T-shaped
            why: Three bonds and two lone pairs make five domains.
        steps:
          - title: Find the lone pairs on each central atom
            text: |
              Each bond to F uses one of the central atom's electrons. Boron, with one extra for the charge, has none left. Se and As each have two left, one pair, and Cl has four, two pairs.
          - title: Arrange all the domains
            text: |
              BF₄⁻ and AsF₃ have four domains, which point to the corners of a tetrahedron. SeF₄ and ClF₃ have five, in a trigonal bipyramid with the lone pairs around its middle.
          - title: Name the shape from the atoms alone
            text: |
              A tetrahedron missing one corner is a trigonal pyramid. A bipyramid missing one middle position is a seesaw, and missing two it is a T.
        takeaway: Species with the same number of bonds differ in shape when their lone pairs differ.
      - id: sigma-bond-count
        title: Sigma bonds in an organic molecule
        skill: 6
        variants:
          - {name: acrylonitrile, f: CH₂=CH–C≡N, smi: '[H]C([H])=C([H])C#N', s: 4, d: 1, t: 1, h: 3, atoms: 7}
          - {name: but-3-yn-2-one, f: HC≡C–C(=O)–CH₃, smi: '[H]C#CC(=O)C([H])([H])[H]', s: 6, d: 1, t: 1, h: 4, atoms: 9}
          - {name: vinylacetylene, f: CH₂=CH–C≡CH, smi: '[H]C([H])=C([H])C#C[H]', s: 5, d: 1, t: 1, h: 4, atoms: 8}
        prompt: |
          How many sigma bonds are in one molecule of @{name}, @{f}?
        figures:
          - alt: The structure of @{name}, @{f}, with every hydrogen atom drawn.
            molecule: |
              @{smi}
        number:
          answer: s + d + t
          slips:
            - value: s
              why: That counts only the single bonds. The double and triple bonds each include a sigma bond too.
            - value: s + 2 * d + 3 * t
              why: That counts every shared pair, but three of those pairs are pi bonds.
            - value: s + d + t - h
              why: That leaves out the bonds to hydrogen, which are all sigma bonds.
        verify: answer == atoms - 1
        steps:
          - title: List the links between atoms
            text: |
              Counting the @{h} bonds to hydrogen, there are @{s} single bonds, one double bond and one triple bond.
          - title: Take one sigma bond from each link
            text: |
              Only one pair can overlap head-on between two nuclei. Any further pairs overlap side by side, as pi bonds.
              $$@{s} + 1 + 1 = @{s + 2}$$
          - title: Check by counting atoms
            text: |
              Joining @{atoms} atoms without a ring takes one link fewer than there are atoms, and $@{atoms} - 1 = @{atoms - 1}$.
        takeaway: Every pair of bonded atoms has exactly one sigma bond, whatever the bond order.
      - id: nitrogen-oxygen-lengths
        title: Bond lengths in two related ions
        skill: 5
        kind: chain
        prompt: |
          Nitrogen is the central atom in both nitrite, NO₂⁻, and nitrate, NO₃⁻. N and O have 5 and 6 valence electrons. Which statement about the lengths of their nitrogen–oxygen bonds is correct?
        choice:
          right: They are equal within each ion, and shorter in nitrite
          wrong:
            - text: They are equal within each ion, and shorter in nitrate
              why: Nitrate has more bonding pairs in all, but it spreads its one extra pair over three links rather than two.
            - text: Each ion has one short bond, and the others are longer
              why: That takes a single resonance diagram literally. The real ion is the average of all the equivalent diagrams.
            - text: They are equal within each ion, and the same in both ions
              why: Resonance does not always give an order of 1.5. In nitrate, four pairs are shared among three links.
        steps:
          - title: Draw one Lewis diagram for each ion
            text: |
              Nitrite's 18 electrons give one double bond, one single bond and a lone pair on N. Nitrate's 24 give one double bond and two single bonds.
          - title: Average over the resonance structures
            text: |
              The double bond can be drawn to any O, so all the links in an ion are alike. Divide bonding pairs by links: $3/2 = 1.5$ for nitrite, and $4/3 \approx 1.33$ for nitrate.
          - title: Turn bond order into length
            text: |
              More shared electrons pull the nuclei closer, so nitrite has the shorter bonds.
        takeaway: With equivalent resonance structures, bond order is the bonding pairs divided by the links that share them.
      - id: best-resonance-contributor
        title: The most important resonance structure
        skill: 5
        kind: chain
        variants:
          - {f: 'the cyanate ion, NCO⁻', c: C, vc: 4}
          - {f: 'dinitrogen monoxide, NNO', c: N, vc: 5}
        prompt: |
          Three resonance structures of @{f}, are listed. Lone pairs, not shown, complete every octet. Judging by formal charge, which contributes most, and why? C, N and O have 4, 5 and 6 valence electrons.

          | Structure | Bonds |
          |---|---|
          | 1 | N≡@{c}–O |
          | 2 | N=@{c}=O |
          | 3 | N–@{c}≡O |
        choice:
          right: Structure 1, as its negative formal charge is on O
          wrong:
            - text: Structure 2, as all of its formal charges are zero
              why: An end N atom with two bonds and two lone pairs has a formal charge of −1.
            - text: Structure 2, as its negative formal charge is on N
              why: The charge is on N there, but a negative formal charge is better placed on the more electronegative O.
            - text: Structure 3, as O has the most bonding electrons
              why: Three bonds give O a formal charge of +1 and leave the end N at −2, the worst of the three.
        steps:
          - title: Fill in the lone pairs
            text: |
              For an octet, an end atom with a triple, double or single bond needs 2, 4 or 6 lone electrons. The central atom always has four bonds and a formal charge of $@{vc} - 4 = @{vc - 4}$, so it cannot decide.
          - title: Find the formal charges on the end atoms
            text: |
              Subtract lone electrons and bonds from the valence electrons.

              | Structure | End N | O |
              |---|---|---|
              | 1 | 0 | −1 |
              | 2 | −1 | 0 |
              | 3 | −2 | +1 |

              For O in Structure 1, that is $6 - 6 - 1 = -1$.
          - title: Break the tie with electronegativity
            text: |
              Structures 1 and 2 have equally small charges. Oxygen attracts electrons more strongly than nitrogen does, so Structure 1 is favored.
        takeaway: When formal charges are equally small, prefer the structure with the negative one on the more electronegative atom.
      - id: angle-in-larger-molecule
        title: The geometry at one atom of a molecule
        skill: 6
        kind: chain
        variants:
          - {f: CH₃–N=CH₂, atom: the N atom, ang: C–N–C, nb: 2, lp: 1, key: two, lone: 'Nitrogen shares three pairs, so it needs one lone pair for an octet.', end: 'Three domains lie in a plane about 120° apart, which corresponds to sp² hybridization.'}
          - {f: CH₃–O–CH₂–C≡N, atom: the O atom, ang: C–O–C, nb: 2, lp: 2, key: three, lone: 'Oxygen shares two pairs, so it needs two lone pairs for an octet.', end: 'Four domains point to the corners of a tetrahedron, about 109° apart, which corresponds to sp³ hybridization.'}
          - {f: CH₂=C=O, atom: the middle C atom, ang: C–C–O, nb: 2, lp: 0, key: one, lone: 'This carbon shares four pairs, so its octet is complete with no lone pair.', end: 'Two domains point opposite ways, 180° apart, which corresponds to sp hybridization.'}
        prompt: |
          The formula @{f} shows how a molecule's atoms are joined, but not its shape or lone pairs. What are the hybridization of @{atom} and the approximate @{ang} angle?
        choice:
          pick: key
          options:
            - id: one
              text: sp and 180°
              why: That counts only the two bonded atoms. Lone pairs are domains too, and they bend the chain.
            - id: two
              text: sp² and 120°
              why: That needs three domains. Counting each bonded atom and each lone pair once gives @{nb + lp} here.
            - id: three
              text: sp³ and 109°
              why: That counts all four pairs of the octet separately, but a double bond is a single domain.
            - id: square
              text: sp³ and 90°
              why: Right angles belong to flat drawings. Even four domains spread out to about 109° in space.
        steps:
          - title: Restore any lone pairs
            text: |
              @{lone}
          - title: Count the electron domains
            text: |
              Each bonded atom counts once, whatever the bond order, and so does each lone pair. That gives $@{nb} + @{lp} = @{nb + lp}$ domains.
          - title: Spread the domains apart
            text: |
              @{end}
        takeaway: Add the hidden lone pairs before counting domains, and count a multiple bond once.
      - id: polar-tetrafluoride
        title: Polarity of two tetrafluorides
        skill: 6
        kind: chain
        prompt: |
          S has 6 valence electrons and Xe has 8. One of the molecules SF₄ and XeF₄ has a dipole moment, and the other has none. Which is **nonpolar**, and why?
        choice:
          right: XeF₄, because its bond dipoles cancel in a square plane
          wrong:
            - text: SF₄, because its bond dipoles cancel in a tetrahedron
              why: That overlooks the lone pair on S. With five domains, SF₄ is a lopsided seesaw.
            - text: XeF₄, because its central atom has no lone pairs left over
              why: Xenon uses only four of its eight electrons in bonds, so it keeps two lone pairs.
            - text: XeF₄, because a noble gas shares its electrons equally
              why: Fluorine is more electronegative than xenon, so each Xe–F bond is polar.
        steps:
          - title: Count the lone pairs on each central atom
            text: |
              Four bonds use four of the central atom's electrons. Sulfur keeps one lone pair, and xenon keeps two.
          - title: Find the two shapes
            text: |
              SF₄ has five domains and is a seesaw. XeF₄ has six, with its lone pairs on opposite sides, which leaves the F atoms in a square plane.
          - title: Add the bond dipoles
            text: |
              In the square, each polar bond is exactly opposite another, so they cancel. In the seesaw, two bonds point to the same side with nothing to oppose them.
        takeaway: Lone pairs make a molecule polar only when they leave its bonds unbalanced.
