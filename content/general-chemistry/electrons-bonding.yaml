skills:
  - Write and read electron configurations of atoms and ions
  - Rank elements by their periodic trends
  - Build Lewis structures and judge them by formal charge
  - Predict shapes and bond angles from electron groups
  - Assign an atom's hybridization
  - Decide whether a molecule is polar
lessons:
  - id: configurations-and-trends
    title: Configurations and Trends
    cards:
      - title: How electrons fill an atom
        text: |
          In the **ground state**, electrons fill subshells in the order 1s, 2s, 2p, 3s, 3p, 4s, 3d, 4p. An s subshell has one orbital, a p has three and a d has five. Each orbital holds at most two electrons, and they spread out singly within a subshell before pairing (**Hund's rule**).

          Silicon is 1s² 2s² 2p⁶ 3s² 3p², with two unpaired electrons. Lifting an electron to a higher subshell gives an **excited state**.

          A cation loses its outermost shell first, so 4s empties before 3d.
      - title: Size across and down the table
        text: |
          **Across a period**, protons are added while the outer electrons stay in the same shell. The stronger pull makes the atoms smaller. **Down a group**, each period adds a shell, and the atoms get larger.

          A group shares an outer configuration. Groups 1 and 2 are s¹ and s², and groups 13 to 18 run from s² p¹ to the noble gases' s² p⁶.
      - title: Ionization energy
        text: |
          The **first ionization energy** removes an atom's outermost electron. It generally rises across a period, peaks at the noble gas, and plunges when a new shell starts.

          Periods 2 and 3 each have two small dips. Group 13 has a lower value than group 2, because a p electron is higher in energy than an s electron. Group 16 has a lower value than group 15, because its fourth p electron is repelled by a partner in the same orbital.
        figures:
          - alt: Ionization energy climbs from 520 kJ/mol at Li to 2,081 at Ne, with small dips at B and O.
            plot: |
              categories "Li" "Be" "B" "C" "N" "O" "F" "Ne"
              y 0..2500 "Energy (kJ/mol)" step=500
              axes height=130
              bars 520 900 801 1086 1402 1314 1681 2081
    problems:
      - id: read-configurations
        title: What four configurations describe
        skill: 1
        prompt: |
          Oxygen has atomic number 8. Match each electron configuration to what it could describe.
        match:
          - left: 1s² 2s² 2p⁴
            right: A ground-state O atom
            why: Eight electrons fill the lowest subshells available.
          - left: 1s² 2s² 2p³ 3s¹
            right: An excited O atom
            why: There are still eight electrons, but one is in 3s while 2p has room.
          - left: 1s² 2s² 2p⁶
            right: An O²⁻ ion
            why: Two extra electrons complete the second shell.
          - left: 1s² 2s³ 2p³
            right: No possible particle
            why: The single 2s orbital cannot hold three electrons.
        steps:
          - title: Check each subshell against its capacity
            text: |
              An s subshell holds two electrons and a p holds six. No amount of energy allows 2s³.
          - title: Count the electrons in the others
            text: |
              The superscripts of 1s² 2s² 2p⁶ add up to 10, two more than oxygen's protons, so it is O²⁻. The remaining two have 8 and are neutral atoms.
          - title: Look for a skipped vacancy
            text: |
              An electron in 3s, above a 2p subshell that is not full, has been lifted from its lowest place. That atom is excited.
        takeaway: An excited state breaks the filling order, but nothing can break a subshell's capacity.
      - id: rank-atomic-radii
        title: Five atoms by size
        skill: 2
        prompt: |
          Order these atoms from the **smallest** radius to the **largest**.

          | Element | Period | Group |
          |---|---|---|
          | Ca | 4 | 2 |
          | F | 2 | 17 |
          | Mg | 3 | 2 |
          | N | 2 | 15 |
          | P | 3 | 15 |
        order:
          - text: F
            why: It has only two shells, pulled in by more protons than nitrogen has.
          - text: N
            why: It shares fluorine's period but has two fewer protons.
          - text: P
            why: It lies directly below nitrogen, with a third shell.
          - text: Mg
            why: It shares a period with phosphorus but has three fewer protons.
          - text: Ca
            why: It lies directly below magnesium, with a fourth shell.
        steps:
          - title: Compare the atoms that share a period
            text: |
              With the same outer shell, more protons make a smaller atom. So F is smaller than N, and P is smaller than Mg.
          - title: Compare the atoms that share a group
            text: |
              An extra shell makes a larger atom. So N is smaller than P, and Mg is smaller than Ca.
          - title: Join the comparisons into a chain
            text: |
              Each pair overlaps the next, giving F, N, P, Mg, Ca. Every move along the chain is to the left or downward in the table.
        takeaway: Link distant elements through neighbors that share a period or a group.
      - id: unpaired-in-metal-ion
        title: Unpaired electrons in a metal ion
        skill: 1
        kind: chain
        variants:
          - {el: nickel, ion: Ni²⁺, Z: 28, q: 2}
          - {el: iron, ion: Fe³⁺, Z: 26, q: 3}
          - {el: cobalt, ion: Co²⁺, Z: 27, q: 2}
        let:
          d: Z - 18 - q
        prompt: |
          How many unpaired electrons does an isolated @{ion} ion have in its ground state? The atomic number of @{el} is @{Z}, and its argon core, [Ar], holds 18 electrons.
        number:
          answer: 10 - d
          slips:
            - value: min(d - 2, 12 - d)
              why: That keeps the 4s pair and takes the electrons from 3d. The outer 4s electrons leave first.
            - value: mod(d, 2)
              why: That pairs the d electrons as early as possible. They fill all five orbitals singly first.
        verify: answer == countOf(f(k) = (Z - 18 - q >= k and Z - 18 - q < k + 5), 1, 5)
        steps:
          - title: Write the configuration of the neutral atom
            text: |
              There are $@{Z} - 18 = @{Z - 18}$ electrons outside the core, giving $[\text{Ar}]\,4s^2\,3d^{@{Z - 20}}$.
          - title: Remove electrons from the outermost shell first
            text: |
              The ion has lost @{q} electrons, starting with the two in 4s. That leaves $[\text{Ar}]\,3d^{@{d}}$.
          - title: Spread the rest over the five d orbitals
            text: |
              The first five electrons go in singly. @{d == 5 ? "There are no more, so none of them is paired" : "Each further electron pairs up with one of them"}.
              $$5 - @{d - 5} = @{10 - d}$$
              So @{10 - d} electrons are unpaired.
        takeaway: Empty 4s first, then apply Hund's rule to the d electrons that remain.
      - id: locate-from-ionization-graph
        title: Placing elements from a graph
        skill: 2
        kind: chain
        variants:
          - {E: [1314, 1681, 2081, 496, 738], g: [16, 17, 18, 1, 2], want: 16, cfg: s² p⁴, key: j, name: J, top: M, where: two places before}
          - {E: [1681, 2081, 496, 738, 578], g: [17, 18, 1, 2, 13], want: 2, cfg: s² with no p electrons, key: q, name: Q, top: L, where: two places after}
          - {E: [1012, 1000, 1251, 1521, 419], g: [15, 16, 17, 18, 1], want: 17, cfg: s² p⁵, key: m, name: M, top: Q, where: one place before}
        prompt: |
          The chart shows the first ionization energies of five main-group elements with consecutive atomic numbers, in increasing order. The letters are not their symbols. Which element's outer shell is @{cfg}?
        figures:
          - alt: In kJ/mol, J is @{E[1]}, L is @{E[2]}, M is @{E[3]}, Q is @{E[4]} and R is @{E[5]}.
            plot: |
              categories "J" "L" "M" "Q" "R" title="Element"
              y 0..2500 "Ionization energy (kJ/mol)" step=500
              bars @{E[1]} @{E[2]} @{E[3]} @{E[4]} @{E[5]} values
        choice:
          pick: key
          shuffle: false
          options:
            - id: j
              text: Element J
              value: '1'
              why: The chart need not start at the beginning of a period. Counting back from the noble gas puts J in group @{g[1]}.
            - id: l
              text: Element L
              value: '2'
              why: The plunge comes right after group 18, which puts L in group @{g[2]} rather than group @{want}.
            - id: m
              text: Element M
              value: '3'
              why: M stands at the edge of the plunge, in group @{g[3]}. This outer shell belongs to group @{want}.
            - id: q
              text: Element Q
              value: '4'
              why: 'Q has the @{g[4] == 1 ? "lowest value, which marks a lone s electron" : "highest value, which marks a full s² p⁶ shell"}.'
            - id: r
              text: Element R
              value: '5'
              why: R comes after the plunge, and counting from the start of the new period puts it in group @{g[5]}.
        verify: 'peak = sumOf(f(k) = (E[k] == max(E) ? k : 0), 1, 5); answer - peak == (want > 2 ? want - 18 : want)'
        steps:
          - title: Look for the place where a new shell begins
            text: |
              The energy plunges right after @{top}, because the next electron is in a shell farther from the nucleus. So @{top} is a noble gas, in group 18.
          - title: Turn the configuration into a group
            text: |
              An outer shell that is @{cfg} belongs to group @{want}, which lies @{where} a noble gas.
          - title: Count along the chart
            text: |
              Each bar adds one proton and one electron. The element @{where} @{top} is @{name}.
        takeaway: A plunge in first ionization energy marks the step from a noble gas to an alkali metal.
      - id: rank-period-three
        title: Ionization energies across a period
        skill: 2
        kind: chain
        prompt: |
          Na, Mg, Al, P and S have atomic numbers 11, 12, 13, 15 and 16. Order them from the **lowest** first ionization energy to the **highest**.
        order:
          - text: Na
            why: Its lone 3s electron is held by the fewest protons.
          - text: Al
            why: It has two more protons than Na, but its outer electron is in 3p, which keeps it below Mg.
          - text: Mg
            why: It loses a 3s electron, which lies lower in energy than aluminum's 3p electron.
          - text: S
            why: Its nuclear charge lifts it well above the metals, but its paired 3p electron keeps it just below P.
          - text: P
            why: Its three 3p electrons each have an orbital to themselves, with no partner to repel them.
        steps:
          - title: Write each outer configuration
            text: |
              Na is 3s¹, Mg is 3s², Al is 3s² 3p¹, P is 3s² 3p³ and S is 3s² 3p⁴.
          - title: Apply the general trend
            text: |
              All five lose an electron from the third shell, so more protons usually mean a tighter hold. Na is lowest, Mg and Al come next, and P and S are highest.
          - title: Check the neighbors for dips
            text: |
              Al starts the higher 3p subshell, so it falls below Mg. S has the first paired 3p electron, so it falls below P. In kJ/mol, the values are Na 496, Al 578, Mg 738, S 1,000 and P 1,012.
        takeaway: Ionization energy dips at the first p electron and again at the first paired one.
  - id: lewis-and-hybrids
    title: Lewis Structures and Hybrid Orbitals
    cards:
      - title: Sharing completes the octets
        text: |
          Add up the valence electrons, with one more for each negative charge and one fewer for each positive. A **Lewis structure** places them as bonds and lone pairs, usually so that each atom has eight around it (two for H).

          A shared pair counts for both of its atoms. In CO₂, three separate octets would take 24 electrons, but there are only 16. The shortfall of 8 is met by sharing four pairs, as O=C=O.
      - title: Formal charge picks the best structure
        text: |
          An atom's **formal charge** is its valence electrons, minus its lone electrons, minus one for each shared pair. The formal charges add up to the overall charge.

          In O=C=O, each O has $6 - 4 - 2 = 0$, and C has $4 - 4 = 0$. The structure O≡C–O has octets too, but its O atoms are +1 and −1.

          Prefer the structure with formal charges nearest zero, and with any negative one on the more electronegative atom.
      - title: Electron groups set the hybridization
        text: |
          Each bonded atom and each lone pair is one **electron group**. A double or triple bond still counts once. An atom needs one hybrid orbital for each group, so two groups mean **sp**, three mean **sp²** and four mean **sp³**.

          Each carbon in ethene has three groups and is sp². The oxygen in water has two bonds and two lone pairs, so it is sp³.
        figures:
          - alt: In ethene, each carbon has two hydrogen atoms and a double bond to the other carbon.
            molecule: |
              [H]C([H])=C([H])[H] ethene
    problems:
      - id: formal-charges-in-ozone
        title: Formal charges in ozone
        skill: 3
        prompt: |
          One Lewis structure of ozone is shown, without its bent shape. A free oxygen atom has 6 valence electrons. Match each atom to its formal charge in this structure.
        figures:
          - alt: Atom 1 has two lone pairs and a double bond to atom 2. Atom 2 has one lone pair and a single bond to atom 3, which has three lone pairs.
            diagram: |
              height 100
              text 0,0 "O"
              text 2,0 "O"
              text 4,0 "O"
              line 0.5,0.09 1.5,0.09
              line 0.5,-0.09 1.5,-0.09
              line 2.5,0 3.5,0
              text 0,0.4 "··"
              text 0,-0.4 "··"
              text 2,0.4 "··"
              text 4,0.4 "··"
              text 4,-0.4 "··"
              text 4.38,0 ":"
              text 0,-1.1 "1" gray
              text 2,-1.1 "2" gray
              text 4,-1.1 "3" gray
              rect -1,-1.7 5,1 gray thin
        match:
          - left: Atom 1
            right: '0'
            why: Four lone electrons and two shared pairs give it six, just like a free atom.
          - left: Atom 2
            right: '+1'
            why: Two lone electrons and three shared pairs give it only five.
          - left: Atom 3
            right: '−1'
            why: Six lone electrons and one shared pair give it seven.
        steps:
          - title: Share out the electrons in the drawing
            text: |
              An atom owns all of its lone electrons and one from each shared pair. Atom 1 owns $4 + 2 = 6$, atom 2 owns $2 + 3 = 5$ and atom 3 owns $6 + 1 = 7$.
          - title: Compare each share with a free atom
            text: |
              Subtract each from 6. Owning too few electrons leaves atom 2 at +1, and owning too many leaves atom 3 at −1.
          - title: Check the total
            text: |
              The formal charges add up to $0 + 1 - 1 = 0$, as they must for a neutral molecule.
        takeaway: A shared pair counts as two electrons for an octet, but as one for a formal charge.
      - id: hybrids-in-one-molecule
        title: Three carbon atoms in one molecule
        skill: 5
        prompt: |
          Cyanoacetic acid is N≡C–CH₂–C(=O)–OH. Match each of its carbon atoms to its hybridization.
        figures:
          - alt: A carbon triple-bonded to nitrogen is joined to a CH₂ carbon. That is joined to a carbon with a double bond to O and a single bond to OH.
            molecule: |
              N#CCC(=O)O
        match:
          - left: The C bonded to N
            right: sp
            why: A triple bond and a single bond make two electron groups.
          - left: The C bonded to two O atoms
            right: sp²
            why: A double bond and two single bonds make three electron groups.
          - left: The C bonded to two H atoms
            right: sp³
            why: Four single bonds make four electron groups.
        steps:
          - title: Check the carbon atoms for lone pairs
            text: |
              Each one shares four pairs, so its octet is complete without any. Its electron groups are just its neighbors.
          - title: Count each carbon's neighbors
            text: |
              The carbon in C≡N touches two atoms, the one in COOH touches three, and the one in CH₂ touches four.
          - title: Mix one orbital for each group
            text: |
              Two groups use the s orbital and one p, giving sp. Three give sp² and four give sp³. The p orbitals left unmixed form the extra bonds of C=O and C≡N.
        takeaway: Hybridization counts an atom's neighbors and lone pairs, not its bond lines.
      - id: shared-pairs-in-ion
        title: How many pairs an ion must share
        skill: 3
        variants:
          - {f: CO₃²⁻, n: 4, v: 22, q: -2, given: C has 4 valence electrons and O has 6, adj: adds two, pic: 'Three pairs join the O atoms to carbon, so the fourth makes one of those bonds double.'}
          - {f: NO⁺, n: 2, v: 11, q: 1, given: N has 5 valence electrons and O has 6, adj: removes one, pic: 'All three pairs lie between the same two atoms, as a triple bond.'}
          - {f: ClO₂⁻, n: 3, v: 19, q: -1, given: Cl has 7 valence electrons and O has 6, adj: adds one, pic: 'Two pairs are just enough to join three atoms, so both bonds are single.'}
        let:
          have: v - q
          B: (8 * n - have) / 2
        prompt: |
          In a Lewis structure of @{f} in which every atom has exactly an octet, how many electron pairs are **shared**? @{given}.
        number:
          answer: B
          slips:
            - value: B - q
              why: That applies the charge backward. A negative ion has extra electrons, and a positive ion has lost some.
            - value: have / 2
              why: That counts every pair in the structure, lone pairs included.
        verify: 'lone = 8 * n - 4 * answer; v - lone - 2 * answer == q'
        steps:
          - title: Count the electrons available
            text: |
              The neutral atoms bring @{v}, and the charge @{adj}.
              $$@{v} @{signed(-q)} = @{have}$$
          - title: Compare that with separate octets
            text: |
              With no sharing, @{n} atoms would need $@{n} \times 8 = @{8 * n}$ electrons. The ion is @{2 * B} short.
          - title: Cover the shortfall by sharing
            text: |
              Each shared pair counts toward two octets, which saves two electrons.
              $$\frac{@{2 * B}}{2} = @{B}$$
              @{pic}
        takeaway: The fewer electrons there are to go around, the more pairs must be shared.
      - id: choose-a-skeleton
        title: Which atom goes in the middle
        skill: 3
        kind: chain
        prompt: |
          A molecule has one atom each of Cl, C and N, which have 7, 4 and 5 valence electrons. In each structure below, lone pairs (not shown) complete every octet. Which is best, judging by formal charge?
        choice:
          right: Cl–C≡N
          wrong:
            - text: Cl–N≡C
              why: With four shared pairs, N is +1. That leaves −1 on carbon, the least electronegative atom.
            - text: Cl=C=N
              why: The bonds look more even, but sharing a second pair makes Cl +1 and leaves N at −1.
            - text: C=Cl=N
              why: The largest atom need not be central. Four shared pairs make Cl +3, with C at −2 and N at −1.
        steps:
          - title: Restore the lone pairs
            text: |
              To reach eight, an atom with one, two, three or four shared pairs needs 6, 4, 2 or 0 lone electrons. Every structure here then has the correct 16 electrons.
          - title: Find the formal charges
            text: |
              Subtract lone electrons and shared pairs from the valence count. A singly bonded Cl has $7 - 6 - 1 = 0$.

              | Structure | Cl | C | N |
              |---|---|---|---|
              | Cl–C≡N | 0 | 0 | 0 |
              | Cl–N≡C | 0 | −1 | +1 |
              | Cl=C=N | +1 | 0 | −1 |
              | C=Cl=N | +3 | −2 | −1 |
          - title: Choose the least separation of charge
            text: |
              Only Cl–C≡N has none. Carbon is neutral with four shared pairs, which is why it suits the middle.
        takeaway: Formal charge can decide the order of the atoms as well as where the multiple bonds go.
      - id: hybridization-change
        title: Hybridization before and after a reaction
        skill: 5
        kind: chain
        variants:
          - {A: BF₃, B: BF₄⁻, X: B, given: 'B has 3 valence electrons and F has 7', key: b, els: [24, 32], nb: [3, 4], each: 8, g1: 3, g2: 4, before: 'Boron uses all three of its electrons in bonds to F, so it has three neighbors and no lone pair.', after: 'The fourth fluoride brings both electrons of its bond. Boron now has four neighbors and still no lone pair.'}
          - {A: CO₂, B: CO₃²⁻, X: C, given: 'C has 4 valence electrons and O has 6', key: a, els: [16, 24], nb: [2, 3], each: 8, g1: 2, g2: 3, before: 'With 16 electrons, the structure is O=C=O. Carbon has two neighbors and no lone pair.', after: 'With 24 electrons, carbon has one double bond and two single bonds. That is three neighbors and no lone pair.'}
          - {A: NH₃, B: NH₄⁺, X: N, given: 'N has 5 valence electrons and H has 1', key: d, els: [8, 8], nb: [3, 4], each: 2, g1: 4, g2: 4, before: 'Nitrogen uses three of its five electrons in bonds, so it has three neighbors and one lone pair.', after: 'The lone pair becomes the bond to the new H. Nitrogen has four neighbors and no lone pair.'}
          - {A: NO₂⁻, B: NO₃⁻, X: N, given: 'N has 5 valence electrons and O has 6', key: c, els: [18, 24], nb: [2, 3], each: 8, g1: 3, g2: 3, before: 'With 18 electrons, nitrogen has one double bond, one single bond and one lone pair.', after: 'With 24 electrons, nitrogen has one double bond, two single bonds and no lone pair.'}
        prompt: |
          A reaction turns @{A} into @{B}. What happens to the hybridization of the central @{X} atom? (@{given}.)
        choice:
          pick: key
          options:
            - id: a
              text: It changes from sp to sp²
              value: '[2, 3]'
              why: That needs just two groups at the start. Counting neighbors and any lone pair, @{A} has @{g1}.
            - id: b
              text: It changes from sp² to sp³
              value: '[3, 4]'
              why: That needs three groups and then four. With lone pairs included and each multiple bond counted once, there are @{g1} and then @{g2}.
            - id: c
              text: It is sp² before and after
              value: '[3, 3]'
              why: That needs three groups in both, but @{A} has @{g1} and @{B} has @{g2}.
            - id: d
              text: It is sp³ before and after
              value: '[4, 4]'
              why: That assumes four separate pairs around the central atom, but @{A} has only @{g1} groups.
        verify: near(each * nb + 2 * (answer - nb), els)
        steps:
          - title: Draw the starting species
            text: |
              @{before} That makes @{g1} electron groups.
          - title: Draw the product
            text: |
              @{after} That makes @{g2} electron groups.
          - title: Compare the two counts
            text: |
              Two groups mean sp, three mean sp² and four mean sp³. @{g1 == g2 ? "The new bond only replaced a lone pair, so the hybridization is unchanged" : "The new bond is an extra group, so one more p orbital joins the mix"}.
        takeaway: A new bond changes the hybridization only if it adds a group rather than replacing a lone pair.
  - id: shape-and-polarity
    title: Shape and Polarity
    cards:
      - title: Electron groups spread apart
        text: |
          In the **VSEPR** model, the groups around an atom get as far apart as they can. The shape is named for the atoms alone.

          | Groups | Shapes with 0, 1, 2 and 3 lone pairs |
          |---|---|
          | 2 (180°) | linear |
          | 3 (120°) | trigonal planar, bent |
          | 4 (109.5°) | tetrahedral, trigonal pyramidal, bent |
          | 5 | trigonal bipyramidal, seesaw, T-shaped, linear |

          A lone pair takes more room than a bond, so each one squeezes the bond angles by a few degrees.
      - title: Bond dipoles add like arrows
        text: |
          **Electronegativity**, an atom's pull on shared electrons, rises toward fluorine at the top right of the table. A bond between unequal atoms has a **dipole**, drawn as an arrow toward the stronger puller. C–H bonds are only slightly polar.

          A molecule is **polar** unless its arrows cancel. Equal arrows cancel in linear, trigonal planar and tetrahedral shapes. So CO₂ is nonpolar, while bent H₂O is polar.
        figures:
          - alt: In linear CO₂, two arrows point from C in opposite directions. In bent water, both arrows point up from the H atoms toward O.
            diagram: |
              height 100
              text 0,0.5 "O"
              text 2,0.5 "C"
              text 4,0.5 "O"
              arrow 1.6,0.5 0.4,0.5 blue
              arrow 2.4,0.5 3.6,0.5 blue
              text 2,-0.9 "cancel" gray
              text 6,0 "H"
              text 7.6,1.25 "O"
              text 9.2,0 "H"
              arrow 6.3,0.25 7.3,1 orange
              arrow 8.9,0.25 7.9,1 orange
              text 7.6,-0.9 "do not cancel" gray
    problems:
      - id: shape-of-species
        title: A shape from a formula
        skill: 4
        variants:
          - {f: ClO₃⁻, X: Cl, k: 3, tot: 26, sumtex: 7 + 3 \times 6 + 1, given: Cl has 7 valence electrons and O has 6, key: pyr, last: 'Four groups point to the corners of a tetrahedron. With a lone pair at one corner, the atoms form a trigonal pyramid.'}
          - {f: SO₂, X: S, k: 2, tot: 18, sumtex: 6 + 2 \times 6, given: S and O each have 6 valence electrons, key: bent, last: 'Three groups point to the corners of a triangle. With a lone pair at one corner, the atoms form a bent shape.'}
          - {f: XeF₂, X: Xe, k: 2, tot: 22, sumtex: 8 + 2 \times 7, given: Xe has 8 valence electrons and F has 7, key: lin, last: 'Five groups form a trigonal bipyramid. The lone pairs take the three roomy places around its middle, which leaves the atoms in a straight line.'}
          - {f: CO₃²⁻, X: C, k: 3, tot: 24, sumtex: 4 + 3 \times 6 + 2, given: C has 4 valence electrons and O has 6, key: flat, last: 'Three groups point to the corners of a triangle. All three are atoms, so the shape is trigonal planar.'}
        let:
          lp: (tot - 8 * k) / 2
        prompt: |
          What is the shape of @{f}, in which @{X} is the central atom? @{given}.
        choice:
          pick: key
          options:
            - id: lin
              text: Linear
              why: '@{k == 2 ? "That overlooks the lone pair on the central atom, which pushes the two bonds to one side." : "A linear shape has two atoms on the central one, and here there are three."}'
            - id: bent
              text: Bent
              why: '@{k == 2 ? "One or two lone pairs would bend it, but three spread evenly around the middle and leave the bonds opposite." : "A bent shape has two atoms on the central one, and here there are three."}'
            - id: flat
              text: Trigonal planar
              why: That needs three bonded atoms and no lone pair, but this central atom has @{k} bonded atoms and @{plural(lp, "lone pair")}.
            - id: pyr
              text: Trigonal pyramidal
              why: That needs three bonded atoms and one lone pair, but this central atom has @{k} bonded atoms and @{plural(lp, "lone pair")}.
        steps:
          - title: Total the valence electrons
            text: |
              Include every atom, and one electron for each negative charge if there is any.
              $$@{sumtex} = @{tot}$$
          - title: See how many are left for the central atom
            text: |
              Each of the @{k} outer atoms takes eight, its bonds included. That leaves $@{tot} - @{8 * k} = @{2 * lp}$ electrons, so @{X} has @{plural(lp, "lone pair")} and @{k + lp} groups in all.
          - title: Arrange the groups and look at the atoms
            text: |
              @{last}
        takeaway: All the electron groups set the arrangement, but only the atoms give the shape its name.
      - id: which-is-polar
        title: The polar one among four molecules
        skill: 6
        kind: chain
        prompt: |
          Which molecule is polar? The central atoms Be, B, Si and P have 2, 3, 4 and 5 valence electrons, and each forms only single bonds to Cl.
        choice:
          right: PCl₃
          wrong:
            - text: BCl₃
              why: Its formula resembles that of PCl₃, but boron has no lone pair. Three dipoles at 120° in a plane cancel.
            - text: SiCl₄
              why: It has the greatest number of polar bonds, but they point to the corners of a tetrahedron and cancel.
            - text: BeCl₂
              why: Its bonds are very polar, but with no lone pair on Be the molecule is linear and they cancel.
        steps:
          - title: Look for electrons left on each central atom
            text: |
              Each bond uses one of the central atom's electrons. Be, B and Si use all of theirs. Phosphorus keeps $5 - 3 = 2$, as one lone pair.
          - title: Find the four shapes
            text: |
              BeCl₂ is linear, BCl₃ is trigonal planar and SiCl₄ is tetrahedral. PCl₃ is a trigonal pyramid.
          - title: Add the bond dipoles
            text: |
              Every dipole points toward a Cl atom. They balance in the three even shapes. In the pyramid, all three lean to the side away from the lone pair, so they leave a net dipole.
        takeaway: Polar bonds make a polar molecule only when the shape keeps them from canceling.
      - id: rank-angles-at-nitrogen
        title: Bond angles at five nitrogen atoms
        skill: 4
        kind: chain
        prompt: |
          Nitrogen is the central atom in each species. Order them from the **smallest** bond angle to the **largest**. H, N and O have 1, 5 and 6 valence electrons.
        order:
          - text: NH₂⁻
            why: Two of its four groups are lone pairs, which squeeze the bonds the most.
          - text: NH₃
            why: It also has four groups, but only one is a lone pair.
          - text: NH₄⁺
            why: Four identical bonds give the full tetrahedral angle of 109.5°.
          - text: NO₃⁻
            why: With only three groups, its bonds spread to 120°.
          - text: NO₂⁺
            why: Two double bonds and no lone pair point opposite ways, at 180°.
        steps:
          - title: Count the groups around each nitrogen
            text: |
              Each H takes two electrons and each O takes eight. Any left over are lone pairs on N.

              | Species | Electrons | Lone pairs | Groups |
              |---|---|---|---|
              | NH₂⁻ | 8 | 2 | 4 |
              | NH₃ | 8 | 1 | 4 |
              | NH₄⁺ | 8 | 0 | 4 |
              | NO₃⁻ | 24 | 0 | 3 |
              | NO₂⁺ | 16 | 0 | 2 |
          - title: Assign the basic angles
            text: |
              Fewer groups can get farther apart. Four give about 109.5°, three give 120° and two give 180°.
          - title: Break the tie with the lone pairs
            text: |
              Each lone pair presses the bonds together. The angle falls from 109.5° in NH₄⁺ to about 107° in NH₃, and lower still in NH₂⁻.
        takeaway: The number of groups sets the rough angle, and lone pairs trim it.
      - id: dichloroethene-isomers
        title: Polarity of three isomers
        skill: 6
        prompt: |
          These three flat molecules all have the formula C₂H₂Cl₂, and their double bonds cannot twist. Which of them are polar?
        figures:
          - alt: In X, each carbon has one Cl, and both are on the same side of the double bond. In Y, each carbon has one Cl, on opposite sides. In Z, both Cl atoms are on the same carbon.
            molecule: |
              Cl/C=C\Cl X
              Cl/C=C/Cl Y
              ClC(Cl)=C Z
        choice:
          right: X and Z only
          wrong:
            - text: Z only
              why: X has one Cl on each carbon, but both lie on the same side of the double bond, so their sideways pulls add.
            - text: X and Y only
              why: The two dipoles in Y point exactly opposite ways. Those in Z are only about 120° apart and cannot cancel.
            - text: All three of them
              why: All three have polar bonds, but in Y every bond is opposed by an identical one.
        steps:
          - title: Pick out the bonds that matter most
            text: |
              Chlorine is more electronegative than carbon, so each C–Cl bond has a dipole toward Cl. The C–H bonds are only slightly polar.
          - title: Find the angle between the two dipoles
            text: |
              Each carbon is trigonal planar. The C–Cl bonds point about 60° apart in X, 180° apart in Y and about 120° apart in Z.
          - title: See where they cancel
            text: |
              Two equal arrows cancel only when they are exactly opposite. That happens in Y alone, so X and Z are polar.
        takeaway: Molecules with the same bonds can differ in polarity because the bonds point in different directions.
      - id: flat-but-polar
        title: An element from a molecule's properties
        skill: 6
        kind: chain
        prompt: |
          A molecule XF₃ has three single bonds to the central atom X and no unpaired electrons. All four of its atoms lie in **one plane**, yet it is **polar**. How many valence electrons does an atom of X have?
        choice:
          right: Seven
          wrong:
            - text: Three
              why: With no lone pair, the molecule is flat, but its three dipoles are 120° apart and cancel.
            - text: Five
              why: With one lone pair, the molecule is polar, but it is a pyramid with X above the F atoms.
            - text: Six
              why: Three bonds would leave three electrons on X, and an odd number cannot all be paired.
        steps:
          - title: List the shapes that three bonds can make
            text: |
              With no lone pair, XF₃ is trigonal planar. With one it is trigonal pyramidal, and with two it is T-shaped.
          - title: Test each against both observations
            text: |
              The triangle is flat but nonpolar, and the pyramid is polar but not flat. A T is flat, and nothing opposes the dipole along its stem, so it fits both.
          - title: Count the electrons that X must bring
            text: |
              It supplies one for each of three bonds and two for each of two lone pairs.
              $$3 + 2 \times 2 = 7$$
              X is a halogen, as in BrF₃.
        takeaway: A measured shape and polarity reveal lone pairs that a formula does not show.
