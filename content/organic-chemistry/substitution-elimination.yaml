skills:
  - Compare nucleophiles and leaving groups
  - Predict the rate, product and stereochemistry of an SN2 reaction
  - Rank carbocations and foresee their rearrangements
  - Follow the steps of an SN1 or E1 mechanism
  - Find the major alkene from an E2 elimination
  - Decide among SN1, SN2, E1 and E2
lessons:
  - id: one-step-substitution
    title: One-Step Substitution
    cards:
      - title: Attack from the back
        text: |
          In an **SN2** reaction, a nucleophile bonds to carbon as the leaving group departs. It is one step, so the rate is proportional to both concentrations.

          The nucleophile arrives **opposite** the leaving group, and the carbon turns inside out. This **inversion** makes (S)-2-butanol from (R)-2-bromobutane and hydroxide. Always rank the product's groups afresh before giving it a letter.

          Crowding blocks the approach. Methyl halides react fastest, then primary (one carbon neighbor), then secondary, and tertiary ones hardly at all. Branches on the next carbon slow it too.
        figures:
          - alt: (R)-2-Bromobutane and (S)-2-butanol, with Br and OH on opposite faces of the chain.
            molecule: |
              C[C@@H](Br)CC before
              C[C@H](O)CC after
      - title: Good leaving groups are weak bases
        text: |
          A leaving group takes the bond's electrons with it, so it leaves most easily when it is a stable, **weak base**. The stronger its conjugate acid, the better it is.

          Iodide, bromide, chloride and tosylate (TsO⁻) all come from strong acids and are good. Hydroxide and alkoxides (RO⁻) are strong bases and are poor. Protonating an alcohol solves this, because the group can then leave as water.
      - title: Nucleophiles and their solvent
        text: |
          An anion is a better nucleophile than its neutral acid, so CH₃O⁻ beats CH₃OH.

          A **protic** solvent, such as water or an alcohol, wraps anions in hydrogen bonds. It grips small ones hardest, so there HS⁻ attacks faster than HO⁻.

          A **polar aprotic** solvent, such as DMSO or DMF, has no O–H or N–H bond. It leaves anions nearly bare, so they all react faster, and their order follows their basicity more closely.
    problems:
      - id: rank-leaving-groups
        title: Four groups on one carbon chain
        skill: 1
        prompt: |
          Order these compounds by how readily a nucleophile displaces the group on the ethyl carbon, **most** readily first.

          | Acid | $\text{p}K_a$ |
          |---|---|
          | HCl | $-7$ |
          | HF | 3 |
          | HI | $-10$ |
          | H₂O | 14 |
          | H₃O⁺ | 0 |
        order:
          - text: CH₃CH₂I
            why: Iodide comes from the strongest acid, so it is the weakest base.
          - text: CH₃CH₂Cl
            why: Chloride is a very weak base too, though not as weak as iodide.
          - text: CH₃CH₂F
            why: The C–F bond is the most polar, but fluoride is a much stronger base than chloride.
          - text: CH₃CH₂OH
            why: It would have to lose hydroxide, the strongest base of the four.
        steps:
          - title: Write each group as it would leave
            text: |
              Each takes both electrons of its bond, giving I⁻, Cl⁻, F⁻ and HO⁻.
          - title: Find the conjugate acid of each
            text: |
              They are HI, HCl, HF and H₂O. The value for H₃O⁺ would apply only to a protonated alcohol, which loses water instead.
          - title: Rank by the strength of those acids
            text: |
              A lower $\text{p}K_a$ means an anion that holds its electrons more comfortably. The values −10, −7, 3 and 14 put iodide ahead of chloride, fluoride and hydroxide.
        takeaway: Judge a leaving group by its stability after it leaves, not by the polarity of its bond.
      - id: halide-and-solvent
        title: The fastest halide in a given solvent
        skill: 1
        variants:
          - {solv: 'methanol, CH₃OH', key: iod, kind: 'Methanol has an O–H bond, so it is protic and forms hydrogen bonds to anions.', shell: 'An ion must shed part of that shell before it can attack. Small F⁻ is held most tightly, and large I⁻ most loosely.', end: 'Iodide pays the lowest price, and its soft electron cloud starts to bond from farther away. The order is I⁻, Br⁻, Cl⁻, F⁻.'}
          - {solv: 'dry DMSO, (CH₃)₂S=O', key: flu, kind: 'DMSO has all of its hydrogens on carbon, so it is aprotic and offers anions no strong hydrogen bonds.', shell: 'There is little solvent shell to shed, so what counts is how strongly each bare ion bonds to carbon.', end: 'Fluoride has the most concentrated charge and is the strongest base. The order is F⁻, Cl⁻, Br⁻, I⁻.'}
        prompt: |
          Each halide is present as a free ion, at the same concentration, in @{solv}. Which attacks methyl tosylate fastest?
        choice:
          pick: key
          shuffle: false
          options:
            - id: flu
              text: F⁻
              why: It is the strongest base, but methanol's hydrogen bonds hold it more tightly than any other halide.
            - id: chl
              text: Cl⁻
              why: 'The trend has no peak in the middle. Chloride is @{key == "iod" ? "more tightly solvated than the larger halides" : "a much weaker base than bare fluoride"}.'
            - id: bro
              text: Br⁻
              why: 'Bromides are the usual substrates, but that reflects leaving ability. Here bromide is @{key == "iod" ? "held more tightly than iodide" : "less reactive than the smaller halides"}.'
            - id: iod
              text: I⁻
              why: Iodide wins in protic solvents because its rivals are tied up in hydrogen bonds. In DMSO they are free.
        steps:
          - title: Classify the solvent
            text: |
              @{kind}
          - title: Ask what stands between the ion and the carbon
            text: |
              @{shell}
          - title: Rank the halides
            text: |
              @{end}
        takeaway: The order of halide nucleophiles reverses between protic and polar aprotic solvents.
      - id: rank-sn2-substrates
        title: Crowding near the reacting carbon
        skill: 2
        prompt: |
          Order these bromides by the rate of their SN2 reaction with iodide, **fastest** first.
        figures:
          - alt: J is (CH₃)₂CHCH₂Br, K is (CH₃)₃CCH₂Br, L is CH₃Br and M is CH₃CH₂CH₂Br.
            molecule: |
              CC(C)CBr J
              CC(C)(C)CBr K
              [H]C([H])([H])Br L
              CCCBr M
        order:
          - text: Bromide L
            why: Only hydrogens surround the back of its carbon.
          - text: Bromide M
            why: It is primary, with an unbranched chain that can swing aside.
          - text: Bromide J
            why: It is primary too, but two methyls on the next carbon narrow the approach.
          - text: Bromide K
            why: With three methyls on the next carbon, one always blocks the approach.
        steps:
          - title: Classify the carbon that holds the bromine
            text: |
              L is a methyl halide and is the most open. J, K and M are all primary, so this test alone cannot separate them.
          - title: Look one carbon farther along
            text: |
              That carbon carries one methyl in M, two in J and three in K. These groups reach into the path behind the C–Br bond.
          - title: See whether rotation can clear the path
            text: |
              M can turn either of two hydrogens toward the nucleophile, and J only one. K has none, and reacts tens of thousands of times more slowly than M.
        takeaway: A primary halide can still be very slow in SN2 if the neighboring carbon is heavily branched.
      - id: substitution-on-a-ring
        title: Azide meets a substituted ring
        skill: 2
        variants:
          - {rel: cis, opp: trans, smi: 'C[C@@H]1CC[C@H](Br)CC1', faces: the same face, lands: the face opposite the methyl}
          - {rel: trans, opp: cis, smi: 'C[C@H]1CC[C@H](Br)CC1', faces: opposite faces, lands: the same face as the methyl}
        prompt: |
          The azide ion, N₃⁻, reacts with @{rel}-1-bromo-4-methylcyclohexane in DMF. The rate is proportional to the concentration of azide. Which azido(methyl)cyclohexane is formed?
        figures:
          - alt: A cyclohexane ring with Br on C1 and methyl on C4, on @{faces}.
            molecule: |
              @{smi}
        choice:
          right: Only the @{opp}-1,4 isomer
          wrong:
            - text: Only the @{rel}-1,4 isomer
              why: That puts azide exactly where bromine was, but the departing bromide blocks that side.
            - text: Both 1,4 isomers, about equally
              why: A mixture would come from a flat carbocation, whose rate of formation would not depend on azide.
            - text: Only the 1,1 isomer
              why: Reaching the tertiary carbon would take a rearrangement, and a one-step reaction has no cation to rearrange.
        steps:
          - title: Use the rate law to identify the mechanism
            text: |
              Azide takes part in the slow step, as expected for a good nucleophile in an aprotic solvent. This is SN2.
          - title: Find the face that the nucleophile reaches
            text: |
              It attacks C1 from behind the C–Br bond. Bromine and methyl start on @{faces}, so azide lands on @{lands}.
          - title: Compare the two groups in the product
            text: |
              No bond to C4 is touched, so the methyl stays where it was. The product is @{opp}-1-azido-4-methylcyclohexane.
        takeaway: On a ring, SN2 inversion turns cis into trans and trans into cis.
      - id: inversion-and-the-letter
        title: The configuration after cyanide attacks
        skill: 2
        kind: chain
        variants:
          - {a: R, b: S, turn: clockwise, back: counterclockwise}
          - {a: S, b: R, turn: counterclockwise, back: clockwise}
        prompt: |
          The @{a} enantiomer of CH₃CHBrCH₂OCH₃ reacts with NaCN in DMSO to give CH₃CH(CN)CH₂OCH₃. What is the product's configuration, and what has happened at the stereocenter?
        choice:
          right: '@{a}, formed with inversion'
          wrong:
            - text: '@{b}, formed with inversion'
              why: That assumes that CN inherits bromine's top priority, but CH₂OCH₃ outranks it.
            - text: '@{a}, formed with retention'
              why: The letter is unchanged only because the priorities changed. Cyanide still attacks from the back.
            - text: Racemic, formed through a cation
              why: A good nucleophile in an aprotic solvent attacks this secondary carbon long before it could ionize.
        steps:
          - title: Decide what happens in space
            text: |
              Cyanide is a good nucleophile, DMSO is aprotic and the carbon is secondary. The reaction is SN2, so the carbon inverts.
          - title: Rank the groups before and after
            text: |
              The reactant's order is Br, CH₂OCH₃, CH₃, H. In the product, CH₂OCH₃ has (O, H, H) and beats CN with (N, N, N), so the new group ranks only second.
          - title: Combine the two changes
            text: |
              With H pointing away, Br to CH₂OCH₃ to CH₃ ran @{turn}. After inversion, CN to CH₂OCH₃ to CH₃ runs @{back}. Swapping the top two priorities reverses that again, so the product is @{a}.
        takeaway: SN2 always inverts the geometry, but the letter R or S depends on the new priorities too.
  - id: through-a-carbocation
    title: Reactions Through a Carbocation
    cards:
      - title: What steadies a carbocation
        text: |
          A **carbocation** is flat, with an empty p orbital. Neighboring alkyl groups feed electron density into it, so tertiary is more stable than secondary, and primary and methyl cations rarely form in solution.

          Resonance helps too. A cation next to a C=C is **allylic**, and one next to a benzene ring is **benzylic**. Either is worth at least one alkyl group. But a positive carbon that is itself part of a C=C or a benzene ring gets no such help, and is very unstable.
      - title: SN1 and E1 start the same way
        text: |
          In both, the slow step is the loss of the leaving group, so the rate depends only on the substrate. An OH group must be protonated before it can leave.

          In **SN1**, a nucleophile then attacks either face of the cation, so a stereocenter there becomes nearly racemic. A neutral nucleophile loses its proton **after** it bonds.

          In **E1**, a weak base takes a proton from a carbon next to the cation. The more substituted alkene is favored.
      - title: Cations rearrange
        text: |
          A group on the carbon **next to** a cation can slide over with its bonding pair. The charge moves to the carbon that it left. This **1,2-shift** is fast when it makes a more stable cation.

          The mover can be H (a **hydride shift**), a methyl, or a ring bond, which enlarges the ring. Four-membered rings are strained and expand readily.

          This bromide ionizes to a secondary cation. A hydride shift from the ring makes it tertiary, so water gives mainly 1-ethylcyclohexanol.
        figures:
          - alt: (1-Bromoethyl)cyclohexane has Br on the side chain. In the product, 1-ethylcyclohexanol, the OH is on the ring carbon.
            molecule: |
              CC(Br)C1CCCCC1 bromide
              CCC1(O)CCCCC1 alcohol
    problems:
      - id: order-solvolysis
        title: A tertiary bromide in methanol
        skill: 4
        prompt: |
          In neutral methanol, (CH₃)₃CBr turns into (CH₃)₃COCH₃. Order the events that one molecule goes through.
        order:
          - text: The C–Br bond breaks
            why: The carbon is too crowded to be attacked while bromine is still on it.
          - text: A C–O bond forms
            why: Methanol can bond once the carbon is flat and has an empty orbital.
          - text: An O–H bond breaks
            why: This proton becomes strongly acidic only when its oxygen has three bonds.
        steps:
          - title: Ask whether the nucleophile can attack directly
            text: |
              Three methyl groups shield the back of the carbon, and methanol is a weak nucleophile. Instead, the polar solvent helps bromide to leave, giving (CH₃)₃C⁺.
          - title: Identify the nucleophile that is really present
            text: |
              Neutral methanol contains almost no methoxide. A whole CH₃OH molecule attacks, giving an ion with a positive oxygen.
            figures:
              - alt: A positive oxygen bonded to H, methyl and tert-butyl.
                molecule: |
                  CC(C)(C)[OH+]C
          - title: Account for the charge
            text: |
              That ion is about as acidic as H₃O⁺. Another methanol molecule takes its proton and leaves the neutral ether.
        takeaway: A neutral nucleophile bonds before it loses its proton.
      - id: rank-ionization-rates
        title: How easily four chlorides ionize
        skill: 3
        kind: chain
        prompt: |
          Order these chlorides by how quickly they ionize in aqueous ethanol, **fastest** first.
        figures:
          - alt: J is (CH₃)₃CCl. K is chlorobenzene. L is (CH₃)₂CHCl. M is C₆H₅C(CH₃)₂Cl.
            molecule: |
              CC(C)(C)Cl J
              Clc1ccccc1 K
              CC(C)Cl L
              CC(C)(Cl)c1ccccc1 M
        order:
          - text: Chloride M
            why: Its cation is tertiary and also spreads its charge into the ring.
          - text: Chloride J
            why: Its cation is tertiary but has no resonance.
          - text: Chloride L
            why: Its cation has only two alkyl groups to support it.
          - text: Chloride K
            why: Its empty orbital would lie in the plane of the ring, out of reach of the π electrons.
        steps:
          - title: Picture the cation from each compound
            text: |
              The transition state for ionization resembles the cation, so a more stable cation forms faster. J and M give tertiary cations, L gives a secondary one and K gives a phenyl cation.
          - title: Test each ring for resonance
            text: |
              In the cation from M, the empty p orbital lines up with the ring's π system, and three ring carbons share the charge. In the phenyl cation, the empty orbital is at right angles to that system and cannot overlap with it.
          - title: Place the simple alkyl cations between them
            text: |
              Three alkyl groups stabilize more than two, so the order is M, J, L, K. Chlorobenzene does not ionize measurably at all.
        takeaway: A benzene ring stabilizes a positive carbon next to it, but not one within it.
      - id: which-shift
        title: What a new cation does next
        skill: 3
        variants:
          - {smi: 'CC(C)C(C)Br', desc: '(CH₃)₂CH–CHBr–CH₃.', key: hyd, cls: secondary, nb: 'One neighbor is a CH that carries two methyl groups.', res: 'Moving its H leaves the charge on a carbon with three alkyl groups. Moving a methyl would give only another secondary cation, so the hydride shifts.'}
          - {smi: 'CC(C)(C)C(C)Br', desc: '(CH₃)₃C–CHBr–CH₃.', key: met, cls: secondary, nb: 'One neighbor carries three methyl groups and no hydrogen.', res: 'Moving one of those methyls leaves the charge on a carbon with three alkyl groups. That is a gain, so the methyl shifts.'}
          - {smi: 'CCC(C)(C)Br', desc: '(CH₃)₂CBr–CH₂–CH₃.', key: none, cls: tertiary, nb: 'Its neighbors are two CH₃ groups and one CH₂.', res: 'Any shift would move the charge to a secondary or primary carbon. That is uphill, so the cation reacts as it is.'}
          - {smi: 'CC(Br)C1(C)CCC1', desc: 'A cyclobutane ring with one carbon that carries both CH₃ and CHBr–CH₃.', key: ring, cls: secondary, nb: 'One neighbor has no hydrogen, but holds a methyl and two bonds of a four-membered ring.', res: 'Moving the methyl or a ring CH₂ would each give a tertiary cation. Moving the CH₂ also turns a strained four-membered ring into a five-membered one, so the ring expands.'}
        prompt: |
          This bromide ionizes in a warm, polar solvent. Which single 1,2-shift, if any, lowers the energy of the cation the most?
        figures:
          - alt: '@{desc}'
            molecule: |
              @{smi}
        choice:
          pick: key
          options:
            - id: hyd
              text: A hydride shift
              why: 'The hydrogens next to this cation are on @{key == "none" ? "CH₂ and CH₃ groups" : "a CH₃ group"}, so moving one would give a less substituted cation.'
            - id: met
              text: A methyl shift
              why: '@{key == "hyd" ? "That only trades one secondary cation for another." : key == "none" ? "Taking the methyl from the CH₂ would leave a primary cation." : "That gives a tertiary cation but keeps all the strain of the four-membered ring."}'
            - id: ring
              text: A shift of a CH₂ group
              why: '@{key == "none" ? "The CH₂ is already bonded to the positive carbon. A group has to move from a neighboring carbon." : "No CH₂ group is attached to either neighbor of the positive carbon. Each line end is a CH₃."}'
            - id: none
              text: No shift helps
              why: This cation is only secondary, and one shift can make it tertiary.
        steps:
          - title: Classify the cation that forms
            text: |
              Bromide leaves with the bonding pair, so the charge starts on the carbon that held it. That carbon is @{cls}.
          - title: List what could move
            text: |
              Only a group on an adjacent carbon can shift. @{nb}
          - title: See where each shift would leave the charge
            text: |
              @{res}
        takeaway: Test a shift by looking at the carbon that the moving group leaves behind.
      - id: order-dehydration
        title: A dehydration that changes the skeleton
        skill: 4
        kind: chain
        prompt: |
          Hot sulfuric acid turns this alcohol into the alkene shown. Order the steps of the E1 mechanism.
        figures:
          - alt: 2,2-Dimethylcyclohexanol and 1,2-dimethylcyclohexene.
            molecule: |
              CC1(C)CCCCC1O alcohol
              CC1=C(C)CCCC1 alkene
        order:
          - text: Oxygen gains a proton
            why: Hydroxide is too strong a base to leave as it is.
          - text: The C–O bond breaks
            why: Once protonated, the group can depart as neutral water.
          - text: A methyl group moves to the next carbon
            why: The shift needs the empty orbital that water has left.
          - text: A carbon loses a proton
            why: This makes the C=C and ends the cation, so the methyl must already have moved.
        steps:
          - title: Compare the two carbon skeletons
            text: |
              The methyls start on one carbon and end on two. A group has migrated, which points to a carbocation.
          - title: Work out how that cation forms
            text: |
              The acid protonates the OH, and water leaves. The result is a secondary cation next to the carbon with both methyls.
          - title: Improve the cation
            text: |
              One methyl shifts across with its electrons. The carbon that it left is now a tertiary cation.
          - title: Form the double bond
            text: |
              Water takes the proton from the neighboring CH(CH₃). That gives an alkene with four alkyl groups and returns the acid catalyst.
        takeaway: An acid-catalyzed dehydration begins and ends with proton transfers, and any shift happens in between.
      - id: allylic-solvolysis
        title: Two alcohols from one chloride
        skill: 3
        kind: chain
        prompt: |
          In water, (CH₃)₂C=CH–CH₂Cl reacts quickly by SN1 and gives two isomeric alcohols. One is (CH₃)₂C=CH–CH₂OH. What is the other?
        choice:
          right: (CH₃)₂C(OH)–CH=CH₂
          wrong:
            - text: CH₂=C(CH₃)–CH(OH)–CH₃
              why: That needs hydrogens to move. The middle carbon of an allylic cation carries none of the charge.
            - text: CH₂=C(CH₃)–CH₂–CH₂OH
              why: That moves the double bond away from the positive carbon, which would give up the resonance.
            - text: (CH₃)₂C(OH)–CH₂–CH₃
              why: The OH is on the right carbon, but the π bond only moves. This has two extra hydrogens and is not an isomer.
        steps:
          - title: Explain why a primary chloride ionizes at all
            text: |
              The CH₂ is next to a double bond, so losing chloride gives an allylic cation, (CH₃)₂C=CH–CH₂⁺.
          - title: Draw its other resonance structure
            text: |
              Moving the π pair toward the CH₂ gives (CH₃)₂C⁺–CH=CH₂. The two end carbons share the charge, and the tertiary one carries more of it.
          - title: Let water attack each positive site
            text: |
              Attack at CH₂ gives the alcohol in the question. Attack at the tertiary carbon, followed by loss of a proton, gives (CH₃)₂C(OH)–CH=CH₂.
        takeaway: An allylic cation can be captured at either end, so its double bond may seem to move.
  - id: elimination-and-choice
    title: E2 and Choosing a Pathway
    cards:
      - title: One step to an alkene
        text: |
          In **E2**, a strong base removes a hydrogen from a carbon next to the one with the leaving group, while that group departs. The rate depends on both the base and the substrate.

          A small base such as ethoxide gives mainly the **more substituted** alkene, which is the more stable (Zaitsev's rule). So 2-bromobutane gives mostly 2-butene.

          With a crowded substrate, a bulky base such as tert-butoxide takes the most exposed hydrogen instead, and gives mainly the **less substituted** alkene.
      - title: The hydrogen must be anti
        text: |
          The C–H bond and the bond to the leaving group become one π bond, so they need to line up. They react best when they are **anti**, 180° apart.

          On a cyclohexane, that means **both axial**, one up and one down. The leaving group must be axial even if that takes the worse chair, and only a neighboring hydrogen **trans** to it can be removed. This requirement overrules Zaitsev's rule.
      - title: Choosing among four mechanisms
        text: |
          Classify the reagent, and then the carbon as primary (1°), secondary (2°) or tertiary (3°).

          | Reagent | 1° | 2° | 3° |
          |---|---|---|---|
          | I⁻, N₃⁻, RS⁻ | SN2 | SN2 | SN1 |
          | HO⁻, RO⁻ | SN2 | E2 | E2 |
          | Bulky base | E2 | E2 | E2 |
          | H₂O, ROH | very slow | slow | SN1, E1 |

          Heat favors elimination. An alcohol in hot sulfuric acid meets no good nucleophile, so its cation loses a proton.

          Competing pathways run side by side, and each one's share of the product is its share of the total rate.
    problems:
      - id: match-four-mechanisms
        title: Four sets of conditions
        skill: 6
        prompt: |
          Match each reaction to its main mechanism.
        match:
          - left: 2-Bromobutane with NaSCH₃ in DMF
            right: SN2
            why: A thiolate is an excellent nucleophile but only a modest base.
          - left: 2-Bromobutane with hot NaOC₂H₅
            right: E2
            why: A strong base reaches a hydrogen more easily than a secondary carbon.
          - left: (CH₃)₃COH with cold, concentrated HCl
            right: SN1
            why: Water leaves the protonated alcohol, and abundant chloride traps the cation.
          - left: (CH₃)₃COH with hot H₂SO₄
            right: E1
            why: The same cation finds no good nucleophile, and heat favors the alkene.
        steps:
          - title: Separate the basic conditions from the acidic ones
            text: |
              CH₃S⁻ and C₂H₅O⁻ are reactive enough to attack in one step. In acid, the tertiary alcohol is protonated and loses water to give a cation.
          - title: Compare the two anions as bases
            text: |
              Ethanol has a $\text{p}K_a$ of 16 and CH₃SH about 10, so ethoxide is the much stronger base and eliminates. The thiolate attacks carbon instead.
          - title: See what the cation meets in each acid
            text: |
              Chloride bonds to it and gives (CH₃)₃CCl. HSO₄⁻ is a very poor nucleophile, so in hot sulfuric acid the cation loses a proton.
        takeaway: The reagent's strength decides one step or two, and its basicity largely decides elimination or substitution.
      - id: base-size-and-alkene
        title: The base and the position of the double bond
        skill: 5
        variants:
          - {base: 'sodium ethoxide, NaOCH₂CH₃', key: zai, size: 'Ethoxide is slim enough to reach either kind of hydrogen, so the stability of the developing double bond decides.', prod: 'It removes the hydrogen on C3 and gives mainly 2,3-dimethyl-2-butene.'}
          - {base: 'potassium tert-butoxide, KOC(CH₃)₃', key: hof, size: 'tert-Butoxide is bulky, and the hydrogen on C3 is buried among methyl groups. The six hydrogens on the methyls of C2 are exposed.', prod: 'It removes one of those and gives mainly 2,3-dimethyl-1-butene.'}
        prompt: |
          2-Bromo-2,3-dimethylbutane is heated with concentrated @{base}. What is the major product?
        figures:
          - alt: (CH₃)₂CBr–CH(CH₃)₂.
            molecule: |
              CC(C)C(C)(C)Br
        choice:
          pick: key
          options:
            - id: zai
              text: 2,3-Dimethyl-2-butene
              why: This is the more stable alkene, but so bulky a base has trouble reaching the hydrogen that leads to it.
            - id: hof
              text: 2,3-Dimethyl-1-butene
              why: More hydrogens lead to this alkene, but a small base favors the more substituted double bond.
            - id: shift
              text: 3,3-Dimethyl-1-butene
              why: That has a different carbon skeleton. E2 has no cation, so no methyl can shift.
            - id: ether
              text: An ether, by substitution
              why: The back of a tertiary carbon is blocked, so an alkoxide acts as a base instead.
        steps:
          - title: Choose the mechanism
            text: |
              The bromide is tertiary and the alkoxide is a strong base, so the reaction is E2.
          - title: Find the hydrogens next to the C–Br carbon
            text: |
              The one on C3 leads to a C=C with four alkyl groups. Those on the two methyls of C2 lead to a C=C with only two.
          - title: Consider the size of the base
            text: |
              @{size} @{prod}
        takeaway: With a tertiary halide, a small base gives the more substituted alkene and a bulky base the less substituted.
      - id: elimination-on-a-ring
        title: Elimination beside a methyl group
        skill: 5
        kind: chain
        variants:
          - {rel: trans, key: three, me: down and axial, h: 'The only hydrogen on C2 is therefore equatorial and cannot be anti to bromine. C6 does have an axial hydrogen.', end: 'Elimination can go only toward C6. Numbering from the new double bond makes the product 3-methylcyclohexene.'}
          - {rel: cis, key: one, me: up and equatorial, h: 'The hydrogen on C2 is therefore axial and anti to bromine. C6 has an axial hydrogen too.', end: 'Both directions are open, so the small base favors the more substituted alkene, 1-methylcyclohexene.'}
        prompt: |
          Which alkene is the major product when @{rel}-1-bromo-2-methylcyclohexane undergoes E2 with sodium ethoxide?
        choice:
          pick: key
          options:
            - id: one
              text: 1-Methylcyclohexene
              why: Zaitsev's rule suggests it, but the hydrogen on C2 is cis to bromine and can never be anti to it.
            - id: three
              text: 3-Methylcyclohexene
              why: Some forms, but C2 has an anti hydrogen too, and removing that one gives a more stable alkene.
            - id: four
              text: 4-Methylcyclohexene
              why: That double bond would not include the carbon that held the bromine.
            - id: exo
              text: Methylenecyclohexane
              why: The methyl's hydrogens are one carbon too far from the C–Br bond to take part.
        steps:
          - title: Put the ring in the chair that can react
            text: |
              Bromine must be axial, so let it point up on C1. The axial bonds on C2 and C6 then point down.
          - title: Look for axial hydrogens on both neighbors
            text: |
              The methyl is @{rel} to bromine, so it is @{me}. @{h}
          - title: Choose among the alkenes that are allowed
            text: |
              @{end}
        takeaway: On a ring, find the anti hydrogens before applying Zaitsev's rule.
      - id: locked-ring-rates
        title: Two isomers that eliminate at different rates
        skill: 5
        kind: chain
        prompt: |
          The cis and trans isomers of 1-bromo-4-tert-butylcyclohexane give the same alkene by E2, but one reacts hundreds of times faster. Which one, and what is true of its preferred chair?
        choice:
          right: The cis isomer, whose Br is axial
          wrong:
            - text: The trans isomer, whose Br is axial
              why: Trans groups on C1 and C4 are both equatorial or both axial, and tert-butyl strongly prefers equatorial.
            - text: The trans isomer, whose Br is equatorial
              why: This isomer is the more stable, but an equatorial Br is anti only to ring bonds, not to any hydrogen.
            - text: The cis isomer, whose Br is equatorial
              why: That chair would force the tert-butyl group axial, and it has no hydrogen anti to bromine.
        steps:
          - title: Find the preferred chair of each isomer
            text: |
              The large tert-butyl group stays equatorial in both. Across the ring at C1, a cis group is then axial and a trans group is equatorial.
          - title: Check each chair for the E2 geometry
            text: |
              The cis isomer's axial bromine has an anti hydrogen on each side, so nearly every molecule is ready to react.
          - title: Find what the other isomer must pay
            text: |
              The trans isomer has to flip until both groups are axial. Only a tiny fraction of its molecules are in such a form at any moment, so it is slow.
        takeaway: An E2 reaction is fast when the preferred chair already has its leaving group axial.
      - id: competing-substitutions
        title: Two mechanisms at once
        skill: 6
        kind: chain
        variants:
          - {k1: 2.0e-5, k2: 1.5e-4, c: 0.20}
          - {k1: 3.0e-5, k2: 4.0e-4, c: 0.050}
          - {k1: 1.2e-5, k2: 1.2e-4, c: 0.40}
        let:
          p: k2 * c
          f: p / (p + k1)
        prompt: |
          One enantiomer of a secondary benzylic chloride reacts with azide by both SN1 and SN2. Their rate constants are @{sci(k1, 2)} s⁻¹ and @{sci(k2, 2)} M⁻¹s⁻¹, and azide stays at @{c} M.

          What percent of the product has the **inverted** geometry? Assume that every cation is captured by azide, equally on both faces.
        number:
          answer: 50 + 50 * f
          decimals: 0
          unit: '%'
          slips:
            - value: 100 * f
              why: That is the SN2 share alone. Half of the SN1 product is inverted too.
            - value: 50 + 50 * k2 / (k1 + k2)
              why: That compares the two constants directly. The SN2 constant must be multiplied by the azide concentration.
            - value: 50 - 50 * f
              why: That is the product with its geometry retained.
        verify: 'y = ode(g(t, u) = [-(k1 + k2 * c) * u[1], k1 * u[1] / 2], 0, [1, 0], 20000); near(100 - answer, 100 * y[2] / (1 - y[1]), 0.001)'
        steps:
          - title: Put the two rates on the same footing
            text: |
              Both are proportional to the chloride's concentration, but only SN2 depends on azide. For each mole of chloride, its rate is
              $$\begin{aligned} &(@{sci(k2, 2)})(@{c}) \\ &= @{sci(p, 2)}\ \text{s}^{-1} \end{aligned}$$
          - title: Find the share that reacts by each path
            text: |
              In units of $10^{-5}\ \text{s}^{-1}$, the SN2 share of the total is
              $$\frac{@{fix(p * 1e5, 1)}}{@{fix(p * 1e5, 1)} + @{fix(k1 * 1e5, 1)}} = @{fix(100 * f, 0)}\%$$
              The other @{fix(100 - 100 * f, 0)}% goes through the cation.
          - title: Apply the stereochemistry of each path
            text: |
              SN2 inverts every molecule, and the flat cation gives half inverted and half retained.
              $$@{fix(100 * f, 0)}\% + @{fix(50 - 50 * f, 0)}\% = @{fix(50 + 50 * f, 0)}\%$$
        takeaway: More nucleophile speeds up only the SN2 path, and so raises the share of inverted product.
