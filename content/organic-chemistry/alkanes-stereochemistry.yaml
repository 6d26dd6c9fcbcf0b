skills:
  - Give a branched alkane its IUPAC name
  - Compare the strain of conformations in Newman projections
  - Find the more stable chair of a substituted cyclohexane
  - Assign R or S to a stereocenter
  - Tell enantiomers, diastereomers and identical structures apart
  - Link optical rotation to enantiomeric excess
lessons:
  - id: names-and-conformations
    title: Names and Conformations
    cards:
      - title: Naming an alkane
        text: |
          Find the **longest chain**, however it bends on the page. Chains of four to eight carbons are butane, pentane, hexane, heptane and octane.

          Number it from the end that reaches a branch sooner. List the branches **alphabetically**, each with its number, and use di- or tri- for repeats. Methyl, ethyl and propyl have one, two and three carbons, and isopropyl is (CH₃)₂CH–.

          So (CH₃)₂CHCH₂CH(CH₃)CH₂CH₃ is 2,4-dimethylhexane, not 3,5-dimethylhexane.
      - title: Looking down a bond
        text: |
          A **Newman projection** looks along a C–C bond. The front carbon is the point where three lines meet, and the back carbon is the circle.

          In a **staggered** conformation, the back bonds lie between the front ones. Two groups 60° apart are **gauche**, and two that are 180° apart are **anti**. Turning one carbon by 60° lines the bonds up in an **eclipsed** conformation, which is drawn slightly offset.
        figures:
          - alt: Newman projections of ethane. In the staggered one the back bonds bisect the front bonds, and in the eclipsed one they lie almost behind them.
            diagram: |
              height 120
              point A 0,0 hidden
              point B 5.5,0 hidden
              circle A 1 gray
              line A+1.7<90 A A+1.7<210 blue
              line A A+1.7<330 blue
              line A+1<30 A+1.7<30 gray
              line A+1<150 A+1.7<150 gray
              line A+1<270 A+1.7<270 gray
              text 0,-2.3 "staggered"
              circle B 1 gray
              line B+1.7<90 B B+1.7<210 blue
              line B B+1.7<330 blue
              line B+1<75 B+1.7<75 gray
              line B+1<195 B+1.7<195 gray
              line B+1<315 B+1.7<315 gray
              text 5.5,-2.3 "eclipsed"
      - title: Adding up strain
        text: |
          Each interaction across the bond has a roughly fixed cost. An eclipsed conformation has three eclipsed pairs. A staggered one pays only for gauche pairs of groups larger than H.

          | Pair | Cost (kJ/mol) |
          |---|---|
          | H, H eclipsed | 4.0 |
          | H, CH₃ eclipsed | 6.0 |
          | CH₃, CH₃ eclipsed | 11.0 |
          | CH₃, CH₃ gauche | 3.8 |

          Staggered propane has no strain, and eclipsed propane has $4.0 + 4.0 + 6.0 = 14.0$ kJ/mol.
    problems:
      - id: name-from-skeleton
        title: Naming a branched skeleton
        skill: 1
        prompt: |
          What is the IUPAC name of this alkane?
        figures:
          - alt: A central CH carries CH₂CH₃, CH₂CH₂CH₃ and CH₂CH(CH₃)₂.
            molecule: |
              CC(C)CC(CCC)CC
        choice:
          right: 4-Ethyl-2-methylheptane
          wrong:
            - text: 4-Ethyl-6-methylheptane
              why: That numbers from the wrong end. The other direction reaches a branch at carbon 2.
            - text: 2-Methyl-4-propylhexane
              why: That follows the chain into the two-carbon arm. The three-carbon arm makes it longer.
            - text: 2-Methyl-4-ethylheptane
              why: That lists the branches by number. They go in alphabetical order.
        steps:
          - title: Measure each arm from the central branch point
            text: |
              The arms are three, three and two carbons long. The two longest and the branch point make a chain of $3 + 1 + 3 = 7$, a heptane.
          - title: Number from the end nearer a branch
            text: |
              One direction puts the branches at 2 and 4, and the other at 4 and 6. The lower set gives 2-methyl and 4-ethyl.
          - title: Assemble the name
            text: |
              Ethyl comes before methyl in the alphabet, whatever their numbers, so this is 4-ethyl-2-methylheptane.
        takeaway: Position decides the numbers in a name, and the alphabet decides the order of the branches.
      - id: repair-wrong-names
        title: Repairing four faulty names
        skill: 1
        prompt: |
          Each faulty name describes a real isomer of C₇H₁₆. Match it to that isomer's correct name.
        match:
          - left: 2-Ethylpentane
            right: 3-Methylhexane
            why: Running the chain through the ethyl group gives six carbons and leaves the old C1 as a methyl.
          - left: 1,1-Dimethylpentane
            right: 2-Methylhexane
            why: One methyl on an end carbon just lengthens the chain.
          - left: 2-Isopropylbutane
            right: 2,3-Dimethylpentane
            why: The chain gains two carbons from the isopropyl group, leaving methyls on neighboring carbons.
          - left: 2-Ethyl-2-methylbutane
            right: 3,3-Dimethylpentane
            why: The central carbon holds two ethyls, which form the chain, and two methyls.
        steps:
          - title: Draw exactly what each name says
            text: |
              2-Ethylpentane is CH₃CH(C₂H₅)CH₂CH₂CH₃, and 1,1-dimethylpentane is (CH₃)₂CH(CH₂)₃CH₃.

              2-Isopropylbutane is (CH₃)₂CHCH(CH₃)C₂H₅, and 2-ethyl-2-methylbutane is (CH₃)₂C(C₂H₅)₂.
          - title: Look for a longer chain through a branch
            text: |
              In each one, a supposed branch reaches farther than the end of the chain. Both "pentanes" are really hexanes, and both "butanes" are really pentanes.
          - title: Number the carbons that are left as branches
            text: |
              Each hexane keeps one methyl, on C3 for the ethyl compound and on C2 for the dimethyl one. The isopropyl compound keeps methyls on C2 and C3, and (CH₃)₂C(C₂H₅)₂ keeps both on C3.
        takeaway: A 1-methyl or 2-ethyl on the main chain of an open-chain alkane means that a longer chain was missed.
      - id: rank-butane-newmans
        title: Four views of butane
        skill: 2
        prompt: |
          These Newman projections look along the C2–C3 bond of butane. Unlabeled bonds lead to H. Order them from the **lowest** energy to the **highest**.
        figures:
          - alt: The angle between the front and back methyl groups is about 120° in J, 180° in K, about 0° in L and 60° in M.
            diagram: |
              height 270
              point A 0,6 hidden
              point B 7,6 hidden
              point C 0,0 hidden
              point D 7,0 hidden
              circle A 1 gray
              line A+1.6<90 A A+1.6<210 blue
              line A A+1.6<330 blue
              line A+1<75 A+1.6<75 gray
              line A+1<195 A+1.6<195 gray
              line A+1<315 A+1.7<315 gray
              text A+2.1<95 "CH₃" blue
              text A+1.6,-1.65 "CH₃"
              text A+-2.3,1.2 "J"
              circle B 1 gray
              line B+1.6<90 B B+1.6<210 blue
              line B B+1.6<330 blue
              line B+1<30 B+1.6<30 gray
              line B+1<150 B+1.6<150 gray
              line B+1<270 B+1.6<270 gray
              text B+2.1<90 "CH₃" blue
              text B+2.1<270 "CH₃"
              text B+-2.3,1.2 "K"
              circle C 1 gray
              line C+1.6<90 C C+1.6<210 blue
              line C C+1.6<330 blue
              line C+1<75 C+1.6<75 gray
              line C+1<195 C+1.6<195 gray
              line C+1<315 C+1.6<315 gray
              text C+-0.45,2.1 "CH₃" blue
              text C+1.15,1.85 "CH₃"
              text C+-2.3,1.2 "L"
              circle D 1 gray
              line D+1.6<90 D D+1.6<210 blue
              line D D+1.6<330 blue
              line D+1<30 D+1.6<30 gray
              line D+1<150 D+1.6<150 gray
              line D+1<270 D+1.6<270 gray
              text D+2.1<90 "CH₃" blue
              text D+2.4<27 "CH₃"
              text D+-2.3,1.2 "M"
        order:
          - text: Projection K
            why: It is staggered, with the methyl groups as far apart as they can be.
          - text: Projection M
            why: It is staggered too, but its methyl groups are gauche.
          - text: Projection J
            why: All of its bonds are eclipsed, though each methyl faces only a hydrogen.
          - text: Projection L
            why: It is eclipsed, with one methyl directly behind the other.
        verify: 0 < 3.8 and 3.8 < 4 + 2 * 6 and 4 + 2 * 6 < 11 + 2 * 4
        steps:
          - title: Separate staggered from eclipsed
            text: |
              K and M are staggered, while J and L are eclipsed. Three eclipsed pairs cost more than one gauche pair, even though J has its methyls farther apart than M does.
          - title: Compare the staggered pair
            text: |
              K is anti and free of strain. M has one gauche pair of methyls, worth 3.8 kJ/mol.
          - title: Compare the eclipsed pair
            text: |
              J costs $6.0 + 6.0 + 4.0 = 16.0$ kJ/mol. L puts the two methyls together and costs $11.0 + 4.0 + 4.0 = 19.0$ kJ/mol.
        takeaway: Sort conformations into staggered and eclipsed before looking at how close the large groups are.
      - id: name-from-newman
        title: An alkane seen end on
        skill: 1
        kind: chain
        prompt: |
          What is the IUPAC name of the alkane in this Newman projection?
        figures:
          - alt: The front carbon carries CH₃, CH₃ and CH₂CH₃. The back carbon carries H, H and CH₂CH₃.
            diagram: |
              height 160
              point A 0,0 hidden
              circle A 1 gray
              line A+1.6<90 A A+1.6<210 blue
              line A A+1.6<330 blue
              line A+1<30 A+1.6<30 gray
              line A+1<150 A+1.6<150 gray
              line A+1<270 A+1.6<270 gray
              text A+0.6,2 "CH₂CH₃" blue
              text A+2.2<210 "CH₃" blue
              text A+2.2<330 "CH₃" blue
              text A+2<30 "H"
              text A+2<150 "H"
              text A+0.6,-2 "CH₂CH₃"
        choice:
          right: 3,3-Dimethylhexane
          wrong:
            - text: 3,3-Dimethylpentane
              why: That counts one carbon at the center. The point and the circle are two different carbons.
            - text: 2-Ethyl-2-methylpentane
              why: That ends the chain at a front methyl group, but the front ethyl group makes it longer.
            - text: 4,4-Dimethylhexane
              why: That numbers from the back ethyl group, which is the end farther from the branches.
        steps:
          - title: Write out the two carbons on the line of sight
            text: |
              The front one is C(CH₃)₂ with an ethyl group, and the back one is CH₂ with an ethyl group. Joined, they give CH₃CH₂–C(CH₃)₂–CH₂–CH₂CH₃.
          - title: Find the longest chain
            text: |
              It runs from one ethyl group through both central carbons into the other, for $2 + 2 + 2 = 6$ carbons.
          - title: Locate the branches
            text: |
              Counting from the front ethyl group puts both methyls on C3 rather than C4. The name is 3,3-dimethylhexane.
        takeaway: A Newman projection has two unlabeled carbons, so redraw it as a chain before naming it.
      - id: rotation-energy-range
        title: The energy range of a full rotation
        skill: 2
        kind: chain
        variants:
          - {name: 2-methylbutane, F: [1, 1, 0], B: [1, 0, 0], ends: 'C2 carries two methyls and one H, and C3 carries one methyl and two H.', g: 1, mm: 1, mh: 1, hh: 1, best: 'The methyl on C3 can be anti to one methyl on C2, but it is then gauche to the other.'}
          - {name: '2,3-dimethylbutane', F: [1, 1, 0], B: [1, 1, 0], ends: 'C2 and C3 each carry two methyls and one H.', g: 2, mm: 2, mh: 0, hh: 1, best: 'With the two hydrogens anti, there are two gauche pairs of methyls. The other staggered forms have three.'}
          - {name: '2,2-dimethylbutane', F: [1, 1, 1], B: [1, 0, 0], ends: 'C2 carries three methyls, and C3 carries one methyl and two H.', g: 2, mm: 1, mh: 2, hh: 0, best: 'In every staggered form, the methyl on C3 lies between two methyls on C2.'}
        let:
          hi: 11 * mm + 6 * mh + 4 * hh
        prompt: |
          As @{name} rotates about its C2–C3 bond, how far does its highest-energy conformation lie above its lowest? Use these costs.

          | Pair | kJ/mol |
          |---|---|
          | H, H eclipsed | 4.0 |
          | H, CH₃ eclipsed | 6.0 |
          | CH₃, CH₃ eclipsed | 11.0 |
          | CH₃, CH₃ gauche | 3.8 |
        number:
          answer: round(hi - 3.8 * g, 1)
          decimals: 1
          unit: kJ/mol
          slips:
            - value: hi
              why: That takes the best staggered form as free of strain, but it cannot avoid gauche methyl groups.
            - value: hi - 3.8 * (g + 1)
              why: That counts one gauche pair too many in the best staggered form, which has @{g}.
        run:
          python: |
            F, B = @{F}, @{B}
            E = []
            for turn in range(0, 360, 60):
                total = 0
                for i in range(3):
                    for j in range(3):
                        angle = (120 * (j - i) + turn) % 360
                        if angle == 0:
                            total += [4, 6, 11][F[i] + B[j]]
                        if angle in (60, 300):
                            total += 3.8 * F[i] * B[j]
                E.append(total)
            print(round(max(E) - min(E), 1))
        steps:
          - title: List the groups at each end of the bond
            text: |
              These are the six groups of the Newman projection. @{ends}
          - title: Find the best staggered form
            text: |
              @{best} The least strain is $@{g} \times 3.8 = @{fix(3.8 * g, 1)}$ kJ/mol.
          - title: Find the worst eclipsed form
            text: |
              Line up as many methyls with each other as possible.

              | Eclipsed pair | Count | kJ/mol |
              |---|---|---|
              | CH₃, CH₃ | @{mm} | @{11 * mm} |
              | H, CH₃ | @{mh} | @{6 * mh} |
              | H, H | @{hh} | @{4 * hh} |
          - title: Take the difference
            text: |
              The eclipsed pairs total @{hi} kJ/mol, but the climb starts from a form that is already strained.
              $$@{fix(hi, 1)} - @{fix(3.8 * g, 1)} = @{fix(hi - 3.8 * g, 1)}\ \text{kJ/mol}$$
        takeaway: A barrier to rotation is measured from the best staggered form, which may have strain of its own.
  - id: chairs-and-stereocenters
    title: Chairs and Stereocenters
    cards:
      - title: Axial and equatorial
        text: |
          Each carbon of a cyclohexane **chair** has one vertical **axial** bond and one outward **equatorial** bond. The axial bonds alternate up and down around the ring.

          A **ring flip** swaps axial and equatorial everywhere, but up stays up. So **cis** groups (same face) stay cis, and **trans** groups stay trans.

          An axial group is crowded, and larger groups pay more. In trans-1,2-dimethylcyclohexane, the methyls are both axial or both equatorial, and the second chair wins. For an energy gap $\Delta G$, the better chair is favored by the ratio $e^{\Delta G/RT}$.
        figures:
          - alt: A cyclohexane chair with its six axial bonds pointing alternately up and down. One end carbon also shows its equatorial bond pointing outward.
            diagram: |
              height 140
              polygon 0,0 1,1.6 3.2,1 5.4,1.7 4.4,0.1 2.2,0.7
              line 0,0 0,-1.1 orange
              line 1,1.6 1,2.7 orange
              line 3.2,1 3.2,-0.2 orange
              line 5.4,1.7 5.4,2.8 orange
              line 4.4,0.1 4.4,-1 orange
              line 2.2,0.7 2.2,1.9 orange
              line 5.4,1.7 6.5,1.4 green
              text 5.4,3.2 "axial" orange
              text 7,0.9 "equatorial" green
      - title: Ranking the four groups
        text: |
          A carbon with four different groups is a **stereocenter**. Rank the groups by the **atomic number** of the atom attached.

          For a tie, list the three atoms on each tied atom, highest first, and stop at the **first difference**. Never add them up. So –CH₂F, with (F, H, H), outranks –CH(CH₃)₂, with (C, C, H).

          A double bond counts its far atom twice, so –CH=CH₂ has (C, C, H).
      - title: Reading R or S
        text: |
          With the lowest group pointing **away**, trace the others from highest to lowest. Clockwise is **R** and counterclockwise is **S**. If the lowest group points toward you, reverse the result.

          A solid wedge points toward you and a hashed one away. A hidden H points the opposite way from the wedge shown. In a **Fischer projection**, horizontal bonds point toward you and vertical bonds away.

          Here OH, ethyl and methyl run counterclockwise. The H is horizontal, so this is (R)-2-butanol.
        figures:
          - alt: A Fischer projection with ethyl at the top, methyl at the bottom, H on the left and OH on the right.
            diagram: |
              height 110
              line 0,-1 0,1
              line -1,0 1,0
              text 0,1.4 "C₂H₅"
              text 0,-1.4 "CH₃"
              text -1.4,0 "H"
              text 1.6,0 "OH"
    problems:
      - id: rank-priorities
        title: Priorities of five carbon groups
        skill: 4
        prompt: |
          Order these groups from the **highest** priority to the **lowest** for assigning R or S.
        order:
          - text: –CH₂Cl
            why: Its list is (Cl, H, H), and one chlorine outranks any number of oxygens.
          - text: –CO₂H
            why: The double bond counts twice, giving (O, O, O).
          - text: –CH=O
            why: Its list, (O, O, H), loses to the acid's at the third atom.
          - text: –CH₂OH
            why: Its list, (O, H, H), loses to the aldehyde's at the second atom.
          - text: –C(CH₃)₃
            why: It is the bulkiest, but (C, C, C) loses to any list that starts with O.
        steps:
          - title: Compare the atoms of attachment
            text: |
              All five groups attach through carbon, so the tie has to be broken one bond farther out.
          - title: List the three atoms on each of those carbons
            text: |
              Write each list from the highest atomic number down, counting a doubly bonded O twice.

              | Group | Atoms |
              |---|---|
              | –CH₂Cl | Cl, H, H |
              | –CO₂H | O, O, O |
              | –CH=O | O, O, H |
              | –CH₂OH | O, H, H |
              | –C(CH₃)₃ | C, C, C |
          - title: Stop at the first difference
            text: |
              The leading atoms give Cl above O above C. The three lists that start with O are then separated by their later atoms, in the order of the table.
        takeaway: Priority is settled at the first point of difference, not by a group's size or total mass.
      - id: best-chair
        title: The preferred chair of a disubstituted ring
        skill: 3
        variants:
          - {rel: cis, k: 4, key: bigeq, smi: 'CC(C)(C)[C@@H]1CC[C@H](C)CC1', face: up, ax: down, pos: axial}
          - {rel: cis, k: 3, key: ee, smi: 'CC(C)(C)[C@@H]1CCC[C@H](C)C1', face: up, ax: up, pos: equatorial}
          - {rel: trans, k: 3, key: bigeq, smi: 'CC(C)(C)[C@@H]1CCC[C@@H](C)C1', face: down, ax: up, pos: axial}
          - {rel: trans, k: 4, key: ee, smi: 'CC(C)(C)[C@H]1CC[C@H](C)CC1', face: down, ax: down, pos: equatorial}
        prompt: |
          Where are the two groups in the more stable chair of @{rel}-1-tert-butyl-@{k}-methylcyclohexane? A tert-butyl group is –C(CH₃)₃.
        figures:
          - alt: 'A cyclohexane ring with tert-butyl on C1 and methyl on C@{k}, on @{rel == "cis" ? "the same face" : "opposite faces"}.'
            molecule: |
              @{smi}
        choice:
          pick: key
          options:
            - id: ee
              text: Both groups equatorial
              why: Equatorial bonds on C1 and C@{k} are @{rel == "cis" ? "trans" :"cis"} to each other, so that is a different stereoisomer.
            - id: bigeq
              text: Only the methyl axial
              why: One axial and one equatorial group on C1 and C@{k} would not be @{rel} to each other.
            - id: bigax
              text: Only the tert-butyl axial
              why: An axial tert-butyl group is severely crowded, and a ring flip can always make it equatorial.
            - id: aa
              text: Both groups axial
              why: Axial groups look far from the ring, but they crowd the other axial atoms. A diaxial chair would flip.
        verify: '(answer == "ee" or answer == "bigeq") and ((answer == "ee") == ((mod(k, 2) == 1) == (rel == "cis")))'
        steps:
          - title: Work out which way the axial bonds point
            text: |
              Start with the chair in which the axial bond on C1 points up. They alternate around the ring, so the axial bond on C@{k} points @{ax}.
          - title: Put each group on its face
            text: |
              Let the tert-butyl point up, which is axial in this chair. The @{rel} methyl must point @{face}, so it is @{face == ax ? "axial too" : "equatorial"}.
          - title: Flip the ring and compare
            text: |
              The flip makes the tert-butyl equatorial and the methyl @{pos}. An axial tert-butyl costs about 21 kJ/mol and an axial methyl only about 7, so this second chair is far more stable.
        takeaway: Put the largest group equatorial, and let cis or trans decide where the other must go.
      - id: which-are-r
        title: Configurations from wedges
        skill: 4
        kind: chain
        prompt: |
          Each molecule has one stereocenter, whose hydrogen is not drawn. What are the two configurations?
        figures:
          - alt: In J, the center has CH=CH₂ to the upper left, CH₃ to the upper right and OH below on a hashed bond. In K, it has CH₂OH to the upper left, isopropyl to the upper right and NH₂ below on a solid wedge.
            molecule: |
              C[C@H](O)C=C J
              CC(C)[C@@H](N)CO K
        choice:
          right: J is S and K is R
          wrong:
            - text: J is R and K is R
              why: Both turns look clockwise, but in J the hidden H points toward you, which reverses the reading.
            - text: J is S and K is S
              why: That ranks isopropyl above CH₂OH in K. One oxygen outranks two carbons.
            - text: J is R and K is S
              why: That swaps the meanings of the wedges. A solid one points toward you and a hashed one away.
        steps:
          - title: Rank the groups on each stereocenter
            text: |
              In J, OH is highest, and CH=CH₂ with (C, C, H) beats CH₃. In K, NH₂ is highest, and CH₂OH with (O, H, H) beats isopropyl with (C, C, H).
          - title: Read the turn in J
            text: |
              From OH to CH=CH₂ to CH₃ is clockwise on the page. But the OH is hashed, so the hidden H points toward you. Seen from the other side the turn is counterclockwise, and J is S.
          - title: Read the turn in K
            text: |
              From NH₂ to CH₂OH to isopropyl is clockwise too. The NH₂ is on a solid wedge, so the H already points away, and K is R.
        takeaway: Find where the hidden hydrogen points before trusting a clockwise or counterclockwise turn.
      - id: chair-population
        title: How much of each chair is present
        skill: 3
        kind: chain
        variants:
          - {name: cis-1-chloro-4-methylcyclohexane, big: methyl, a: 7.3, small: chlorine, b: 2.2}
          - {name: cis-1-isopropyl-4-methylcyclohexane, big: isopropyl, a: 9.2, small: methyl, b: 7.3}
          - {name: cis-4-methylcyclohexanol, big: methyl, a: 7.3, small: OH, b: 3.9}
        let:
          K: exp((a - b) / 2.48)
        prompt: |
          Being axial rather than equatorial costs @{b} kJ/mol of free energy for @{small} and @{a} kJ/mol for @{big}. If these costs are independent, what percent of @{name} is in its more stable chair at 25 °C? Take $RT$ as 2.48 kJ/mol.
        number:
          answer: 100 * K / (1 + K)
          decimals: 0
          unit: '%'
          slips:
            - value: 100 / (1 + exp(-(a + b) / 2.48))
              why: That compares a diequatorial chair with a diaxial one, which describes the trans isomer.
            - value: 100 / (1 + exp(-a / 2.48))
              why: That treats the better chair as unstrained, but its @{small} is axial.
            - value: 100 / (1 + K)
              why: That is the share of the less stable chair.
        verify: near(a + 2.48 * log(100 - answer), b + 2.48 * log(answer))
        steps:
          - title: Find what is axial in each chair
            text: |
              Axial bonds on C1 and C4 point opposite ways, so two cis groups are always one axial and one equatorial. The better chair has the @{small} axial, and the other has the @{big} axial.
          - title: Turn the energy gap into a ratio
            text: |
              The flip trades one cost for the other, so the gap is $@{a} - @{b} = @{fix(a - b, 1)}$ kJ/mol.
              $$K = e^{@{fix(a - b, 1)}/2.48} \approx @{fix(K, 2)}$$
          - title: Turn the ratio into a share
            text: |
              There are @{fix(K, 2)} molecules in the better chair for each one in the other.
              $$\frac{@{fix(K, 2)}}{@{fix(K, 2)} + 1} \approx @{fix(100 * K / (1 + K), 0)}\%$$
        takeaway: When each chair has one axial group, only the difference between their costs sets the balance.
      - id: two-centers-in-fischer
        title: Two stereocenters in a Fischer projection
        skill: 4
        kind: chain
        variants:
          - {l2: H, r2: OH, l3: H, r3: Br, s2: right, s3: right, t2: clockwise, t3: counterclockwise, c2: S, c3: R, key: sr}
          - {l2: HO, r2: H, l3: H, r3: Br, s2: left, s3: right, t2: counterclockwise, t3: counterclockwise, c2: R, c3: R, key: rr}
          - {l2: H, r2: OH, l3: Br, r3: H, s2: right, s3: left, t2: clockwise, t3: clockwise, c2: S, c3: S, key: ss}
        prompt: |
          What is the configuration of the 3-bromo-2-butanol in this Fischer projection? C2 carries the OH.
        figures:
          - alt: A vertical chain has CH₃ at both ends. The upper crossing has OH on the @{s2}, and the lower has Br on the @{s3}. Each has H on its other side.
            diagram: |
              height 160
              line 0,-1 0,2.4
              line -1,1.4 1,1.4
              line -1,0 1,0
              text 0,2.8 "CH₃"
              text 0,-1.4 "CH₃"
              text -1.5,1.4 "@{l2}"
              text 1.5,1.4 "@{r2}"
              text -1.5,0 "@{l3}"
              text 1.5,0 "@{r3}"
        choice:
          pick: key
          options:
            - id: rr
              text: (2R,3R)
              why: With H toward you, R needs a counterclockwise turn on the page. At C2 the path from OH to C3 to CH₃ is clockwise.
            - id: ss
              text: (2S,3S)
              why: At C3 the path from Br to C2 to CH₃ is counterclockwise, but H points toward you, so that center is R.
            - id: rs
              text: (2R,3S)
              why: That needs a counterclockwise turn at C2 and a clockwise one at C3, as each H points toward you. They are @{t2} and @{t3}.
            - id: sr
              text: (2S,3R)
              why: Groups on opposite sides need not give opposite letters. Both turns here are @{t2}.
        steps:
          - title: Rank the groups at each center
            text: |
              At C2 the order is OH, C3, CH₃, H. Oxygen wins because it is attached directly, while the bromine is one atom farther out. At C3 the order is Br, C2, CH₃, H.
          - title: Trace the turn at C2
            text: |
              The path goes from OH on the @{s2}, to C3 below, to CH₃ above, which is @{t2}. The H is horizontal and points toward you, so reverse the usual reading to get @{c2}.
          - title: Trace the turn at C3
            text: |
              The path goes from Br on the @{s3}, to C2 above, to CH₃ below, which is @{t3}. This H also points toward you, so the center is @{c3}.
        takeaway: In a Fischer projection with H on a horizontal bond, clockwise means S.
  - id: stereoisomers
    title: Stereoisomers and Optical Activity
    cards:
      - title: How two isomers are related
        text: |
          **Constitutional isomers** connect their atoms differently. **Stereoisomers** have the same connections but differ in space.

          Stereoisomers that are mirror images are **enantiomers**, and they have opposite configurations at **every** stereocenter. All other stereoisomers are **diastereomers**, including cis and trans forms of a ring.

          So for a chain with three stereocenters, the enantiomer of (R,R,S) is (S,S,R), and (R,S,S) is one of its diastereomers.
      - title: Symmetry reduces the count
        text: |
          With $n$ stereocenters, there are at most $2^n$ stereoisomers. But a molecule with an internal mirror plane is **achiral**, which means identical to its mirror image. An achiral compound with stereocenters is called **meso**.

          In 2,4-dichloropentane, the two halves are alike, so (2R,4S) and (2S,4R) are one meso compound. That leaves three stereoisomers.

          A ring can be treated as flat when you look for a mirror plane. A Fischer projection can be turned 180° in the page without changing the molecule.
      - title: Rotation measures an excess
        text: |
          Enantiomers rotate polarized light equally in opposite directions, so a 50:50 **racemic** mixture shows no rotation. The **specific rotation** corrects a reading $\alpha$ for the path $l$ in **decimeters** and the concentration $c$ in g/mL.
          $$[\alpha] = \frac{\alpha}{l\,c}$$
          The **enantiomeric excess** (ee) is a sample's specific rotation divided by that of its pure major enantiomer. It equals the major percent minus the minor.

          A sample at +8°, when the pure compound gives +40°, has 20% ee. The other 80% is racemic, so the mixture is 60:40.
    problems:
      - id: relations-from-names
        title: Relationships read from names
        skill: 5
        prompt: |
          Match each compound to its relationship with (2R,3S)-2,3-dibromopentane.
        match:
          - left: (2S,3R)-2,3-Dibromopentane
            right: Its enantiomer
            why: Both centers are reversed, and the two ends of the chain differ, so it is not meso.
          - left: (2S,3S)-2,3-Dibromopentane
            right: A diastereomer
            why: C2 is reversed while C3 is unchanged.
          - left: (2S,4R)-2,4-Dibromopentane
            right: A constitutional isomer
            why: One bromine is on a different carbon, so the letters are beside the point.
        steps:
          - title: Compare the connections before the letters
            text: |
              The 2,4-dibromo compound has the same formula but different bonds, so it is a constitutional isomer.
          - title: Count the reversed centers in the others
            text: |
              Going from (2R,3S) to (2S,3S) reverses one of two, which gives a diastereomer. Going to (2S,3R) reverses both, which gives the mirror image.
          - title: Check that the mirror image is a different molecule
            text: |
              C2 carries a methyl and C3 an ethyl, so no mirror plane can lie between them. The two mirror images are enantiomers.
        takeaway: Reversing every stereocenter gives the mirror image, and reversing only some gives a diastereomer.
      - id: composition-from-rotation
        title: A mixture's makeup from its rotation
        skill: 6
        variants:
          - {name: 2-butanol, pure: 13.5, obs: 8.1}
          - {name: carvone, pure: 61, obs: 18.3}
          - {name: 2-bromobutane, pure: 23.1, obs: 19.4}
        let:
          ee: 100 * obs / pure
        prompt: |
          Pure (S)-@{name} has a specific rotation of +@{pure}°. A mixture of the two enantiomers has a specific rotation of +@{obs}° under the same conditions. What percent of the mixture is the S enantiomer?
        number:
          answer: 50 + ee / 2
          decimals: 0
          unit: '%'
          slips:
            - value: ee
              why: That is the enantiomeric excess. Half of the racemic remainder is S as well.
            - value: 50 - ee / 2
              why: That is the share of R. The mixture rotates the same way as S, so S is the major form.
        verify: near(answer / 100 * pure + (1 - answer / 100) * (-pure), obs)
        steps:
          - title: Compare the rotation with that of the pure compound
            text: |
              The sign is positive, so S is in excess. Only that excess rotates the light.
              $$\text{ee} = \frac{@{obs}}{@{pure}} \approx @{fix(ee, 0)}\%$$
          - title: Split up the part that cancels
            text: |
              The other @{fix(100 - ee, 0)}% is racemic, so it supplies @{fix(50 - ee / 2, 0)}% of each enantiomer.
          - title: Collect all of the S enantiomer
            text: |
              Add the excess to its half of the racemic part.
              $$@{fix(ee, 0)}\% + @{fix(50 - ee / 2, 0)}\% = @{fix(50 + ee / 2, 0)}\%$$
        takeaway: The major enantiomer's share is 50% plus half of the enantiomeric excess.
      - id: tartaric-pairs
        title: Comparing two Fischer projections
        skill: 5
        kind: chain
        variants:
          - {a: [1, 1], b: [0, 0], key: same, cmp: 'Both centers are switched, so K is the mirror image of J.', turn: 'Turning J by 180° moves both OH groups from the right to the left, which is exactly K. This is the meso form, with a mirror plane between C2 and C3.'}
          - {a: [1, 0], b: [0, 1], key: enan, cmp: 'Both centers are switched, so K is the mirror image of J.', turn: 'Turning J by 180° gives J again, with the upper OH still on the right. It cannot be made to match its mirror image, so J and K are enantiomers.'}
          - {a: [1, 0], b: [1, 1], key: dia, cmp: 'The upper center is the same and the lower one is switched, so they are not mirror images.', turn: 'Turning J by 180° leaves its OH groups on opposite sides, while K has them on one side. They are neither identical nor mirror images, so they are diastereomers.'}
        prompt: |
          How are the molecules in these two Fischer projections related?
        figures:
          - alt: 'Each has CO₂H at the top and bottom, and two crossings with H and OH. In J the upper OH is on the @{a[1] == 1 ? "right" : "left"} and the lower on the @{a[2] == 1 ? "right" : "left"}. In K the upper OH is on the @{b[1] == 1 ? "right" : "left"} and the lower on the @{b[2] == 1 ? "right" : "left"}.'
            diagram: |
              height 170
              line 0,-1 0,2.4
              line -0.9,1.4 0.9,1.4
              line -0.9,0 0.9,0
              text 0,2.8 "CO₂H"
              text 0,-1.4 "CO₂H"
              text -1.4,1.4 "@{a[1] == 1 ? "H" : "HO"}"
              text 1.4,1.4 "@{a[1] == 1 ? "OH" : "H"}"
              text -1.4,0 "@{a[2] == 1 ? "H" : "HO"}"
              text 1.4,0 "@{a[2] == 1 ? "OH" : "H"}"
              text 0,-2.3 "J" gray
              line 5,-1 5,2.4
              line 4.1,1.4 5.9,1.4
              line 4.1,0 5.9,0
              text 5,2.8 "CO₂H"
              text 5,-1.4 "CO₂H"
              text 3.6,1.4 "@{b[1] == 1 ? "H" : "HO"}"
              text 6.4,1.4 "@{b[1] == 1 ? "OH" : "H"}"
              text 3.6,0 "@{b[2] == 1 ? "H" : "HO"}"
              text 6.4,0 "@{b[2] == 1 ? "OH" : "H"}"
              text 5,-2.3 "K" gray
        choice:
          pick: key
          options:
            - id: same
              text: The same compound
              why: No turn in the page makes them match. Flipping a projection over, or swapping H and OH, changes the configuration.
            - id: enan
              text: Enantiomers
              why: '@{key == "same" ? "They are mirror images, but a half turn in the page puts one exactly on the other." : "Enantiomers differ at every stereocenter, and these differ at only one."}'
            - id: dia
              text: Diastereomers
              why: Diastereomers are never mirror images, and these two drawings are.
            - id: cons
              text: Constitutional isomers
              why: Moving an OH from left to right changes its direction in space, not the carbon that it is bonded to.
        verify: 'fits(u) = (u == b or [1 - u[2], 1 - u[1]] == b); answer == (fits(a) ? "same" : fits([1 - a[1], 1 - a[2]]) ? "enan" : "dia")'
        steps:
          - title: Check the connections
            text: |
              Both are HO₂C–CH(OH)–CH(OH)–CO₂H, tartaric acid. Its two ends are alike, so a meso form is possible.
          - title: Compare the drawings center by center
            text: |
              @{cmp}
          - title: Try a half turn in the page
            text: |
              @{turn}
        takeaway: Mirror images are enantiomers only if no rotation makes them match.
      - id: count-ring-stereoisomers
        title: Counting the stereoisomers of four rings
        skill: 5
        kind: chain
        prompt: |
          Match each name to the number of distinct compounds that it covers, counting every stereoisomer. Chairs that interconvert by a ring flip count as one compound.
        match:
          - left: 1,1-Dimethylcyclohexane
            right: One
            why: Both methyls are on one carbon, so there is no cis or trans and no stereocenter.
          - left: 1,4-Dimethylcyclohexane
            right: Two
            why: The cis and trans forms each have a mirror plane through C1 and C4.
          - left: 1,3-Dimethylcyclohexane
            right: Three
            why: The cis form is meso, and the trans form is a pair of enantiomers.
          - left: 3-Methylcyclohexanol
            right: Four
            why: With two different groups, both the cis and the trans form are chiral.
        steps:
          - title: See which rings have cis and trans forms
            text: |
              That takes substituents on two different carbons. The 1,1 compound has only one form, and each of the others has a cis and a trans.
          - title: Search each form for a mirror plane
            text: |
              A plane through C1 and C4 cuts both 1,4 isomers in half. A plane through C2 and C5 reflects one methyl of the cis-1,3 isomer onto the other. That fails for the trans-1,3 isomer, and whenever the two groups differ.
          - title: Count each chiral form twice
            text: |
              A form with no such symmetry comes as two enantiomers.

              | Ring | cis | trans | Total |
              |---|---|---|---|
              | 1,4-Dimethyl | 1 | 1 | 2 |
              | 1,3-Dimethyl | 1 | 2 | 3 |
              | The alcohol | 2 | 2 | 4 |
        takeaway: List the cis and trans forms of a ring, and then ask of each whether it is chiral.
      - id: enantiomer-mass-from-polarimeter
        title: From a polarimeter reading to a mass
        skill: 6
        kind: chain
        variants:
          - {m: 1.50, V: 25.0, L: 20.0, a: 7.39}
          - {m: 2.00, V: 20.0, L: 5.00, a: 5.39}
          - {m: 1.20, V: 50.0, L: 20.0, a: 3.70}
        let:
          sp: a / (L / 10 * m / V)
          ee: sp / 154
        prompt: |
          A @{m} g mixture of (R)- and (S)-mandelic acid is dissolved to make @{V} mL of solution. In a @{L} cm tube, it rotates light by −@{a}°. The pure S enantiomer has a specific rotation of +154° under these conditions. What mass of the **R** enantiomer is present?
        number:
          answer: m * (1 + ee) / 2
          decimals: 2
          unit: g
          slips:
            - value: m * ee
              why: That is only the excess of R. The racemic part contains more of it.
            - value: m * (1 - ee) / 2
              why: That is the mass of S. The rotation is opposite to that of pure S, so R is the major form.
            - value: m * (1 + ee / 10) / 2
              why: That uses the path in centimeters. Specific rotation is defined with decimeters.
        verify: near((154 * (m - answer) - 154 * answer) / V * L / 10, -a)
        steps:
          - title: Convert the reading to a specific rotation
            text: |
              The path is @{L / 10} dm, and the concentration is $@{m}/@{V} = @{fix(m / V, 3)}$ g/mL. In degrees,
              $$[\alpha] = \frac{-@{a}}{@{L / 10} \times @{fix(m / V, 3)}} \approx -@{fix(sp, 1)}$$
          - title: Find which enantiomer is in excess, and by how much
            text: |
              Pure R must have a specific rotation of −154°, so a negative reading means an excess of R.
              $$\text{ee} = \frac{@{fix(sp, 1)}}{154} \approx @{fix(ee, 2)}$$
          - title: Take that enantiomer's share of the mass
            text: |
              R makes up the excess and half of the rest, or $@{fix(ee, 2)} + @{fix((1 - ee) / 2, 2)} = @{fix((1 + ee) / 2, 2)}$ of the sample.
              $$@{fix((1 + ee) / 2, 2)} \times @{m} = @{fix(m * (1 + ee) / 2, 2)}\ \text{g}$$
        takeaway: The sign of a rotation picks the major enantiomer, and its size gives the excess.
