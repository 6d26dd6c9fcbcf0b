skills:
  - Move between a skeletal structure and a molecular formula
  - Recognize the functional groups in a molecule
  - Assign hybridization and formal charge to C, N and O
  - Draw resonance structures and judge which matters most
  - Rank acids by the stability of their conjugate bases
  - Use pKa values to see which way a proton moves
lessons:
  - id: reading-structures
    title: Reading Structures
    cards:
      - title: What a skeleton leaves out
        text: |
          In a **skeletal structure**, every unlabeled corner and line end is a carbon. Each neutral carbon carries enough hidden hydrogens to make four bonds. Hydrogens on other atoms are always written.

          In 2-cyclohexenone, the C=O carbon already has four bonds and so has no H. The two C=C carbons have one each, and the other three have two each. The formula is C₆H₈O.
        figures:
          - alt: A six-membered carbon ring with a C=O next to a C=C.
            molecule: |
              O=C1CCCC=C1 2-cyclohexenone
      - title: Missing hydrogens count rings and π bonds
        text: |
          An open chain with only single bonds has $2C + 2$ hydrogens for $C$ carbons. Each nitrogen adds one to that limit, each halogen takes the place of one, and oxygen changes nothing.

          Every ring or π bond removes two hydrogens, and is one **degree of unsaturation**. A double bond has one π bond and a triple bond has two.

          C₆H₈O is six hydrogens short of 14, so it has three degrees. In 2-cyclohexenone they are the ring, the C=C and the C=O.
      - title: Functional groups
        text: |
          A **carbonyl** group, C=O, is named together with the atoms on its carbon.

          | On the C=O carbon | Group |
          |---|---|
          | H and a carbon | aldehyde |
          | two carbons | ketone |
          | OH | carboxylic acid |
          | O–carbon | ester |
          | N | amide |

          Away from a carbonyl carbon, C–OH is an **alcohol**, C–O–C is an **ether** and a singly bonded N is an **amine**. C=C is an **alkene**, C≡C is an **alkyne** and C≡N is a **nitrile**.
    problems:
      - id: groups-in-four-isomers
        title: Four isomers with two oxygens
        skill: 2
        prompt: |
          All four compounds are C₄H₈O₂. Match each to its functional group or groups.
        figures:
          - alt: J is CH₃OCH₂C(=O)CH₃. K is CH₃CH₂CH₂C(=O)OH. L is CH₃CH₂C(=O)OCH₃. M is CH₃CH(OH)CH₂CH=O.
            molecule: |
              COCC(C)=O J
              CCCC(=O)O K
              CCC(=O)OC L
              CC(O)CC=O M
        match:
          - left: Compound J
            right: Ketone and ether
            why: A CH₂ separates the singly bonded oxygen from the C=O, so they are two groups.
          - left: Compound K
            right: Carboxylic acid
            why: The OH is on the carbonyl carbon itself.
          - left: Compound L
            right: Ester
            why: The carbonyl carbon holds an oxygen that leads on to another carbon.
          - left: Compound M
            right: Aldehyde and alcohol
            why: The C=O ends the chain and has a hidden H, while the OH is on a different carbon.
        steps:
          - title: Look at what each carbonyl carbon is bonded to
            text: |
              In K and L, the second oxygen is attached directly to the C=O carbon, so both oxygens belong to one group. In J and M it is farther along the chain.
          - title: Name the combined groups
            text: |
              K has C(=O)–OH, a carboxylic acid. L has C(=O)–OCH₃, an ester.
          - title: Name the separate groups
            text: |
              J has a C=O between two carbons and a C–O–C, so it is a ketone and an ether. M has a CH=O and a C–OH, so it is an aldehyde and an alcohol.
        takeaway: An oxygen on a carbonyl carbon is part of that group, while one a carbon farther away is a group of its own.
      - id: count-hidden-hydrogens
        title: The hydrogens in a skeletal structure
        skill: 1
        variants:
          - {name: carvone, smi: 'CC1=CCC(CC1=O)C(C)=C', c: 10, n: 0, me: 2, ch2: 3, ch: 2, het: 0, db: 3, note: The oxygen has no hydrogen., desc: 'A six-carbon ring has a C=O at position 1, a methyl at 2, a double bond from 2 to 3, and at 5 a carbon that bears a methyl and a double bond to an end carbon.'}
          - {name: acetaminophen, smi: 'CC(=O)Nc1ccc(O)cc1', c: 8, n: 1, me: 1, ch2: 0, ch: 4, het: 2, db: 4, note: The NH and the OH add one each., desc: 'A benzene ring has an OH and, opposite it, an NH joined to a C=O that bears a methyl.'}
          - {name: ibuprofen, smi: 'CC(C)Cc1ccc(cc1)C(C)C(=O)O', c: 13, n: 0, me: 3, ch2: 1, ch: 6, het: 1, db: 4, note: The OH adds one more., desc: 'A benzene ring has a 2-methylpropyl group and, opposite it, a carbon that bears a methyl and a COOH.'}
        let:
          H: 3 * me + 2 * ch2 + ch + het
        prompt: |
          How many hydrogen atoms are in one molecule of @{name}?
        figures:
          - alt: '@{desc}'
            molecule: |
              @{smi}
        number:
          answer: H
          slips:
            - value: 2 * c + 2 + n
              why: That is the count for an open chain with only single bonds. Each ring and each double bond removes two hydrogens.
            - value: H + 2
              why: That is two too many, as happens when the double bonds are allowed for but the ring is not.
        verify: (2 * c + 2 + n - answer) / 2 == db + 1
        steps:
          - title: Fill each carbon up to four bonds
            text: |
              A carbon showing one bond line is CH₃, one showing two is CH₂, and one showing three is CH. A double bond counts as two lines.

              | CH₃ | CH₂ | CH | No H |
              |---|---|---|---|
              | @{me} | @{ch2} | @{ch} | @{c - me - ch2 - ch} |
          - title: Total them with any hydrogens on other atoms
            text: |
              @{note}
              $$@{3 * me} + @{2 * ch2} + @{ch} + @{het} = @{H}$$
          - title: Check with the degrees of unsaturation
            text: |
              With @{c} carbons@{n == 1 ? " and one nitrogen" : ""}, the limit is @{2 * c + 2 + n} hydrogens. One ring and @{db} double bonds each remove two.
              $$@{2 * c + 2 + n} - 2 \times @{db + 1} = @{H}$$
        takeaway: Count hydrogens carbon by carbon, and check the total against the rings and π bonds.
      - id: groups-in-aspartame
        title: The groups in a sweetener
        skill: 2
        prompt: |
          Which functional group is **not** present in aspartame?
        figures:
          - alt: Aspartame is HOC(=O)–CH₂–CH(NH₂)–C(=O)–NH–CH(CH₂C₆H₅)–C(=O)–OCH₃.
            molecule: |
              OC(=O)CC(N)C(=O)NC(Cc1ccccc1)C(=O)OC
        choice:
          right: Ketone
          wrong:
            - text: Ester
              why: The C(=O)–O–CH₃ unit is one ester group, not a ketone beside an ether.
            - text: Amide
              why: The NH is bonded directly to a carbonyl carbon, which makes the pair an amide.
            - text: Amine
              why: The NH₂ is near a C=O but not on its carbon, so it is a true amine.
            - text: Carboxylic acid
              why: The OH sits on a carbonyl carbon, so it is part of an acid rather than an alcohol.
        steps:
          - title: Classify each C=O by its neighbors
            text: |
              There are three. One carries OH and is a carboxylic acid, one carries NH and is an amide, and one carries OCH₃ and is an ester.
          - title: Classify the remaining nitrogen
            text: |
              The NH₂ is on a carbon with only single bonds, so it is an amine.
          - title: See which group is left over
            text: |
              A ketone needs a C=O with carbon on **both** sides. Every carbonyl here has O or N on one side.
        takeaway: A C=O is a ketone only when both of its neighbors are carbon atoms.
      - id: rings-from-formula
        title: Counting rings without a drawing
        skill: 1
        kind: chain
        variants:
          - {f: C₁₂H₁₃N, c: 12, h: 13, n: 1, o: 0, hal: 0, db: 3, adj: The nitrogen raises that by one.}
          - {f: C₂₀H₂₄O₂, c: 20, h: 24, n: 0, o: 2, hal: 0, db: 3, adj: The oxygens do not change that.}
          - {f: C₁₄H₉ClF₃NO₂, c: 14, h: 9, n: 1, o: 2, hal: 4, db: 4, adj: 'The nitrogen adds one, the four halogens replace four, and the oxygens change nothing.'}
        let:
          full: 2 * c + 2 + n - hal
          U: (full - h) / 2
        prompt: |
          A drug has the formula @{f}. Its Lewis structure has @{db} double bonds and one triple bond. How many rings does it have?
        number:
          answer: U - db - 2
          slips:
            - value: U - db - 1
              why: That counts the triple bond once. It has two π bonds, so it uses two degrees of unsaturation.
            - value: U
              why: That is the total of rings and π bonds. The π bonds still have to be taken away.
        verify: 'links = (4 * c + 3 * n + 2 * o + h + hal) / 2 - db - 2; answer == links - (c + n + o + h + hal - 1)'
        steps:
          - title: Find the most hydrogens that these atoms could hold
            text: |
              An open, saturated chain of @{c} carbons holds $2 \times @{c} + 2 = @{2 * c + 2}$. @{adj} The limit is @{full}.
          - title: Turn the shortfall into degrees of unsaturation
            text: |
              Each ring or π bond costs two hydrogens.
              $$\frac{@{full} - @{h}}{2} = @{U}$$
          - title: Take away the π bonds
            text: |
              The double bonds use @{db} degrees and the triple bond uses 2. Only rings can account for the rest.
              $$@{U} - @{db} - 2 = @{U - db - 2}$$
        takeaway: A formula fixes the sum of rings and π bonds, so knowing one gives the other.
      - id: groups-that-fit-formula
        title: Which groups a formula allows
        skill: 2
        kind: chain
        prompt: |
          A compound with the formula C₅H₉NO has exactly one ring. Which functional group or groups could it contain?
        choice:
          right: A ketone and an amine
          wrong:
            - text: A nitrile and an alcohol
              why: C≡N uses both degrees of unsaturation, which leaves none for the ring.
            - text: An amide and an alkene
              why: The amide's C=O counts too. With a C=C and the ring, that makes three degrees of unsaturation.
            - text: An ester and an amine
              why: The unsaturation fits, but an ester needs two oxygen atoms.
        steps:
          - title: Find the degrees of unsaturation
            text: |
              Five carbons and one nitrogen could hold $2 \times 5 + 2 + 1 = 13$ hydrogens.
              $$\frac{13 - 9}{2} = 2$$
          - title: See what the ring leaves over
            text: |
              The ring is one degree, so the molecule has exactly one π bond. A nitrile has two, and so does an amide together with an alkene.
          - title: Check the atoms available
            text: |
              There is one oxygen, too few for an ester. A ketone and an amine need one π bond, one O and one N, as in 3-aminocyclopentanone.
            figures:
              - alt: A five-membered carbon ring with a C=O and, two carbons away, an NH₂.
                molecule: |
                  NC1CCC(=O)C1
        takeaway: A proposed structure must fit both the atoms in a formula and its degrees of unsaturation.
  - id: charges-and-resonance
    title: Charges, Hybrids and Resonance
    cards:
      - title: Bond counts reveal charge and shape
        text: |
          **Formal charge** is valence electrons minus lone electrons minus bonds. With an octet, N is neutral with three bonds and O with two. One extra bond makes either +1, and one fewer makes it −1. Carbon with three bonds is −1 with a lone pair and +1 without.

          For **hybridization**, count bonded atoms plus lone pairs. Four mean sp³, three mean sp² and two mean sp. Each π bond uses one unhybridized p orbital on each of its atoms.
      - title: Resonance moves only electrons
        text: |
          **Resonance structures** differ only in where their π electrons and lone pairs are drawn. Every atom, including each H, stays put. The real molecule is one blend of them all.

          The biggest contributor has, in order of importance, **full octets**, the **fewest formal charges**, and any negative charge on the **more electronegative** atom.

          Both structures of this anion have full octets and one charge. The one with the charge on oxygen is the major contributor.
        figures:
          - alt: The minor structure has a negative carbon next to CH=O. The major structure has C=C and a negative oxygen.
            molecule: |
              [H][C-]([H])C([H])=O minor
              [H]C([H])=C([H])[O-] major
      - title: A shared lone pair needs a p orbital
        text: |
          A lone pair can spread into a neighboring π bond only if it sits in a p orbital parallel to that bond. So an atom that looks sp³ becomes **sp²** when its lone pair takes part in resonance.

          The negative carbon in ⁻CH₂–CH=O has three bonds and a lone pair, yet it is flat. One sp³ carbon between the lone pair and the π bond would cut the connection.
    problems:
      - id: charges-in-azide
        title: Formal charges in an azide
        skill: 3
        prompt: |
          One resonance structure of methyl azide is CH₃–N=N=N, with its lone pairs and charges left off. Every nitrogen has an octet. Match each to its formal charge.
        match:
          - left: The N bonded to carbon
            right: '0'
            why: It has three bonds and one lone pair, the pattern of a neutral nitrogen.
          - left: The central N
            right: '+1'
            why: Four bonds and no lone pair leave it owning only four electrons.
          - left: The N at the end
            right: '−1'
            why: Two bonds and two lone pairs give it six electrons of its own.
        steps:
          - title: Complete each octet with lone pairs
            text: |
              From the methyl group outward, the nitrogens have three, four and two bonds. To reach eight electrons, they need one lone pair, none and two.
          - title: Compare each atom's share with five valence electrons
            text: |
              Subtract the lone electrons and one electron for each bond. The inner N has $5 - 2 - 3 = 0$, the central N has $5 - 0 - 4 = 1$, and the end N has $5 - 4 - 2 = -1$.
          - title: Check the sum
            text: |
              The charges total $0 + 1 - 1 = 0$, which is right for neutral CH₃N₃.
        takeaway: A nitrogen with an octet is positive with four bonds, neutral with three and negative with two.
      - id: count-trigonal-carbons
        title: Counting carbons of one hybridization
        skill: 3
        variants:
          - {smi: 'C=C(C#N)C(=O)OC', desc: 'CH₂=C(C≡N)–C(=O)–OCH₃.', cc: 1, co: 1, sp: 1, tet: 1, c: 5, lin: The nitrile carbon has two neighbors, dbl: The C=C has two such carbons and the C=O has one}
          - {smi: 'CC(=O)c1ccc(C#N)cc1', desc: 'A benzene ring with C(=O)CH₃ on one side and C≡N on the other.', cc: 3, co: 1, sp: 1, tet: 1, c: 9, lin: The nitrile carbon has two neighbors, dbl: The benzene ring has six such carbons and the C=O has one}
          - {smi: 'C#CC1CC(=O)C=CC1=O', desc: 'A six-membered carbon ring with two C=O groups, one C=C between them, and a C≡CH side chain.', cc: 1, co: 2, sp: 2, tet: 2, c: 8, lin: Each alkyne carbon has two neighbors, dbl: The C=C has two such carbons and each C=O has one}
        prompt: |
          How many **carbon** atoms in this molecule are sp² hybridized?
        figures:
          - alt: '@{desc}'
            molecule: |
              @{smi}
        number:
          answer: 2 * cc + co
          slips:
            - value: 2 * cc + co + sp
              why: That includes every carbon with a π bond. A carbon in a triple bond has two, and is sp.
            - value: cc + co
              why: That counts the double bonds. A C=C has an sp² carbon at each end.
        verify: answer + sp + tet == c
        steps:
          - title: Set aside the carbons with only single bonds
            text: |
              With their hidden hydrogens, these have four neighbors and are sp³. This molecule has @{plural(tet, "such carbon")}.
          - title: Deal with the triple bond
            text: |
              @{lin}, so it is sp. It keeps two p orbitals for its two π bonds.
          - title: Count the carbons with exactly one π bond
            text: |
              These have three neighbors and are sp². @{dbl}.
              $$@{2 * cc} + @{co} = @{2 * cc + co}$$
        takeaway: A neutral carbon is sp³ with no π bond, sp² with one and sp with two.
      - id: true-resonance-partner
        title: Resonance structure or different ion
        skill: 4
        prompt: |
          Which is a resonance structure of the cation CH₃–CH=CH–CH₂⁺?
        choice:
          right: CH₃–CH⁺–CH=CH₂
          wrong:
            - text: ⁺CH₂–CH₂–CH=CH₂
              why: The CH₃ has lost a hydrogen to its neighbor. Moving an atom makes an isomer.
            - text: CH₃–C⁺=CH–CH₃
              why: The formula is the same, but a hydrogen has moved from an inner carbon to the end.
            - text: CH₃–CH⁻–CH=CH₂
              why: The π bond has moved correctly, but the carbon that it left loses electrons. The net charge must stay +1.
        steps:
          - title: Record what is not allowed to change
            text: |
              Along the chain, the carbons carry 3, 1, 1 and 2 hydrogens, and the net charge is +1. Any resonance structure must keep both.
          - title: Move electrons toward the empty orbital
            text: |
              The positive carbon is next to a π bond. That pair can shift over to make a double bond to the end carbon.
          - title: Find where the charge ends up
            text: |
              The carbon next to CH₃ has lost its share of the π bond. It has three bonds and no lone pair, so the structure is CH₃–CH⁺–CH=CH₂.
        takeaway: If a hydrogen has moved or the net charge has changed, two drawings are not resonance structures.
      - id: rank-amide-contributors
        title: Three structures of an amide
        skill: 4
        kind: chain
        prompt: |
          These are resonance structures of acetamide, with lone pairs left off. Order them from the **largest** contributor to the **smallest**, by the usual rules of octets and charges.
        figures:
          - alt: J has only single bonds, with a positive carbon and a negative oxygen. K has C=O and no charges. L has C=N, with a positive nitrogen and a negative oxygen.
            molecule: |
              C[C+]([O-])N J
              CC(=O)N K
              CC([O-])=[NH2+] L
        order:
          - text: Structure K
            why: It has full octets and no formal charges.
          - text: Structure L
            why: It separates charge, but C, N and O all keep their octets.
          - text: Structure J
            why: It separates charge and also leaves carbon with six electrons.
        steps:
          - title: Check every octet
            text: |
              In J, the positive carbon has three bonds and no lone pair, so only six electrons. In L, the positive nitrogen has four bonds and so a full eight. K has full octets too.
          - title: Separate the structures that pass
            text: |
              Pulling opposite charges apart costs energy, so uncharged K contributes more than L.
          - title: Compare the two charged structures
            text: |
              Nitrogen is more electronegative than carbon, which seems to favor J. But L has one more bond and no empty orbital, and octets matter more. The order is K, L, J.
        takeaway: A positive N or O with an octet is better than a positive carbon without one.
      - id: three-kinds-of-nitrogen
        title: Three nitrogens and their lone pairs
        skill: 3
        kind: chain
        prompt: |
          Match each nitrogen in this molecule to the kind of orbital that holds its lone pair.
        figures:
          - alt: The chain is H₂N–CH₂–CH₂–NH–C(=O)–CH₂–C≡N.
            molecule: |
              NCCNC(=O)CC#N
        match:
          - left: The N with two hydrogens
            right: An sp³ hybrid
            why: It has three bonds and a lone pair, with no π bond next door.
          - left: The N with one hydrogen
            right: An unhybridized p orbital
            why: Its pair is shared with the neighboring C=O, which takes a p orbital.
          - left: The N with no hydrogen
            right: An sp hybrid
            why: Both of its p orbitals are used in the triple bond, so the pair points outward in a hybrid.
        steps:
          - title: Count the groups around each nitrogen
            text: |
              The NH₂ and the NH each have three bonded atoms and a lone pair, which suggests sp³. The nitrile N has one bonded atom and a lone pair, so it is sp.
          - title: Look for a lone pair beside a π bond
            text: |
              The NH is bonded to a carbonyl carbon, so it has a resonance structure with C=N⁺ and O⁻. The NH₂ is bonded to an sp³ carbon and has none.
          - title: Correct the count for resonance
            text: |
              To overlap with the C=O, the amide nitrogen flattens to sp². Its three hybrids make its three σ bonds, and the lone pair occupies the remaining p orbital.
        takeaway: An amide nitrogen is flat, because its lone pair sits in a p orbital and is shared with the carbonyl.
  - id: acid-strength
    title: Acid Strength
    cards:
      - title: A stable anion means a strong acid
        text: |
          To compare acids, remove the proton and compare the anions. Four things stabilize the charge.

          **The atom.** Across a row, a more electronegative atom holds it better, so O beats N and C.

          **Resonance.** Spreading the charge helps, especially onto oxygen.

          **Induction.** Electronegative atoms pull charge through σ bonds. The effect adds up, and fades quickly with distance.

          **The orbital.** A lone pair with more s character is held more tightly, so sp beats sp² and sp³. Even so, an alkyne is a far weaker acid than an alcohol.
      - title: Equilibrium favors the weaker acid
        text: |
          A **lower** $\text{p}K_a$ means a stronger acid. A proton transfer has an acid on each side, and it favors the side with the weaker one.
          $$\begin{aligned} \log K = {} & \text{p}K_a(\text{acid formed}) \\ & - \text{p}K_a(\text{acid used}) \end{aligned}$$
          When acetic acid (4.8) meets ammonia, the acid formed is NH₄⁺ (9.2). Then $\log K$ is $9.2 - 4.8 = 4.4$, so the salt is strongly favored.

          A base is always judged by the $\text{p}K_a$ of its **conjugate acid**.
    problems:
      - id: log-k-of-transfer
        title: How far a proton transfer goes
        skill: 6
        variants:
          - {HA: HC≡CH, B: CH₃O⁻, A: HC≡C⁻, HB: CH₃OH, pa: 25, pb: 15.5}
          - {HA: C₆H₅OH, B: CH₃O⁻, A: C₆H₅O⁻, HB: CH₃OH, pa: 10.0, pb: 15.5}
          - {HA: CH₃SH, B: CH₃CO₂⁻, A: CH₃S⁻, HB: CH₃CO₂H, pa: 10.4, pb: 4.8}
          - {HA: HC≡CH, B: NH₂⁻, A: HC≡C⁻, HB: NH₃, pa: 25, pb: 38}
        prompt: |
          @{HA} + @{B} ⇌ @{A} + @{HB}

          Take the $\text{p}K_a$ of @{HB} as @{pb} and that of @{HA} as @{pa}. What is $\log K$ for the reaction as written, with its sign?
        number:
          answer: round(pb - pa, 1)
          slips:
            - value: round(pa - pb, 1)
              why: That belongs to the reverse reaction. $K$ is above 1 only when the acid formed has the higher $\text{p}K_a$.
        verify: near(10^answer * 10^(-pb) / 10^(-pa), 1)
        steps:
          - title: Find the acid on each side
            text: |
              Going forward, @{HA} gives up the proton. Going backward, @{HB} does.
          - title: Combine their acidity constants
            text: |
              The reaction is the ionization of @{HA} plus the reverse of that of @{HB}, so the constants divide.
              $$K = \frac{10^{-@{pa}}}{10^{-@{pb}}} = 10^{@{round(pb - pa, 1)}}$$
          - title: Check the direction
            text: |
              The weaker acid is @{pb > pa ? HB : HA}, so the @{pb > pa ? "products" : "reactants"} are favored. That agrees with a @{pb > pa ? "positive" : "negative"} logarithm, $@{round(pb - pa, 1)}$.
        takeaway: Each unit of difference in pKa is a factor of ten in favor of the weaker acid.
      - id: rank-chloro-acids
        title: Chlorine near a carboxyl group
        skill: 5
        prompt: |
          Order these acids from the **weakest** to the **strongest**.
        order:
          - text: CH₃CH₂CO₂H
            why: Its anion has no electronegative substituent to draw charge away.
          - text: ClCH₂CH₂CO₂H
            why: One chlorine helps, but it acts from two carbons away from the carboxyl group.
          - text: CH₃CHClCO₂H
            why: The same chlorine pulls harder when it is one bond closer.
          - text: CH₃CCl₂CO₂H
            why: Two chlorines in the closest position stabilize the anion most.
        steps:
          - title: See what the four anions share
            text: |
              Each is a carboxylate, with its charge spread over two oxygens. The atom and the resonance are the same, so only induction can separate them.
          - title: Compare the distances
            text: |
              Chlorine draws electron density along σ bonds, and each extra bond weakens the pull. So Cl next to the carboxyl group does more than Cl on the end carbon, which does more than none.
          - title: Compare the numbers of chlorines
            text: |
              A second chlorine adds its own pull. From weakest to strongest, the $\text{p}K_a$ values are about 4.9, 4.0, 2.8 and 1.8.
        takeaway: Electron-withdrawing atoms strengthen an acid more when they are closer and more numerous.
      - id: rank-five-acid-types
        title: Five kinds of acid
        skill: 5
        kind: chain
        prompt: |
          Order these compounds from the **weakest** acid to the **strongest**, judging each by its most acidic hydrogen.
        order:
          - text: Propane, CH₃CH₂CH₃
            why: Its anion would hold the charge on an sp³ carbon, with no help of any kind.
          - text: Propyne, CH₃C≡CH
            why: The charge is still on carbon, but in an sp orbital close to the nucleus.
          - text: Ethanol, CH₃CH₂OH
            why: The charge is on electronegative oxygen, though it cannot spread.
          - text: Phenol, C₆H₅OH
            why: The oxygen shares its charge with three carbons of the ring.
          - text: Acetic acid, CH₃CO₂H
            why: Two oxygens share the charge equally.
        steps:
          - title: Sort the anions by the atom that takes the charge
            text: |
              Propane and propyne leave it on carbon. The other three leave it on oxygen and are stronger acids.
          - title: Compare the orbitals of the carbon anions
            text: |
              An sp orbital is half s, and an sp³ orbital only a quarter. Propyne's anion holds its pair more tightly, so propyne ($\text{p}K_a$ about 25) is stronger than propane (about 50).
          - title: Compare the resonance in the oxygen anions
            text: |
              Ethoxide has none. Phenoxide has more resonance structures than acetate, but they put the charge on carbon, which helps less than a second oxygen. The $\text{p}K_a$ values are 16 for ethanol, 10 for phenol and 4.8 for acetic acid.
        takeaway: Which atoms share a charge matters more than how many resonance structures can be drawn.
      - id: selective-extraction
        title: Separating two acids with a base
        skill: 6
        kind: chain
        prompt: |
          An ether solution holds benzoic acid and 2-naphthol. Either one moves into water only as its anion. Shaking with an excess of which aqueous solution extracts the benzoic acid and leaves the naphthol?

          | Acid | $\text{p}K_a$ |
          |---|---|
          | HCl | $-7$ |
          | Benzoic acid | 4.2 |
          | H₂CO₃ | 6.4 |
          | 2-Naphthol | 9.5 |
          | HCO₃⁻ | 10.3 |
          | H₂O | 14.0 |
        choice:
          right: NaHCO₃
          wrong:
            - text: Na₂CO₃
              why: Carbonate becomes HCO₃⁻ (10.3), a weaker acid than either compound, so it deprotonates the naphthol too.
            - text: NaOH
              why: Hydroxide does extract benzoic acid, but it is strong enough to take the naphthol along with it.
            - text: NaCl
              why: A very low $\text{p}K_a$ for HCl means that chloride is a very weak base. It deprotonates neither compound.
        steps:
          - title: Turn the goal into a range of pKa
            text: |
              A base removes a proton when the acid that it forms is the weaker one. Its conjugate acid must therefore lie above 4.2 but well below 9.5.
          - title: Pair each base with its conjugate acid
            text: |
              Chloride gives HCl, bicarbonate gives H₂CO₃, carbonate gives HCO₃⁻ and hydroxide gives water. Only H₂CO₃, at 6.4, is in the range.
          - title: Check both equilibria
            text: |
              With bicarbonate, $\log K$ is $6.4 - 4.2 = 2.2$ for benzoic acid, which is favorable. For the naphthol it is $6.4 - 9.5 = -3.1$, which is not.
        takeaway: To deprotonate only one of two acids, pick a base whose conjugate acid has a pKa between theirs.
      - id: most-acidic-carbon
        title: The most acidic site in a diketone
        skill: 5
        kind: chain
        prompt: |
          One equivalent of base removes a proton from 2,4-hexanedione. At equilibrium, which group has lost it?
        figures:
          - alt: The chain is CH₃–C(=O)–CH₂–C(=O)–CH₂–CH₃.
            molecule: |
              CC(=O)CC(=O)CC
        choice:
          right: The CH₂ between the C=O groups
          wrong:
            - text: The CH₃ attached to a C=O group
              why: It is easy to reach and has three hydrogens, but its anion can share the charge with only one oxygen.
            - text: The CH₂ of the ethyl group
              why: It touches only one carbonyl. The other is cut off from it by an sp³ carbon.
            - text: The CH₃ of the ethyl group
              why: A lone pair there has no π bond next to it, so the charge would stay on one carbon.
        steps:
          - title: Picture the anion from each site
            text: |
              Every hydrogen here is on an sp³ carbon, so the atom is the same in each case. What differs is whether the new lone pair lies next to a π bond.
          - title: Count the oxygens that can share each charge
            text: |
              The end of the ethyl group reaches none. The other CH₃ and the ethyl CH₂ reach one each. The central CH₂ reaches both.
            figures:
              - alt: Two resonance structures of the central anion, with the negative charge on one oxygen or on the other.
                molecule: |
                  C/C([O-])=C/C(=O)CC
                  CC(=O)/C=C([O-])/CC
          - title: Judge the size of the effect
            text: |
              A C–H beside one ketone has a $\text{p}K_a$ near 19, and one between two has a value near 9. The central anion is favored about $10^{10}$ to 1.
        takeaway: A C–H between two carbonyl groups is about as acidic as a phenol.
