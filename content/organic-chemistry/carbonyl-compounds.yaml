skills:
  - Predict what hydride and Grignard reagents do to a carbonyl
  - Plan a Wittig reaction for a target alkene
  - Follow how acetals and imines form and come apart
  - Rank carboxylic acid derivatives by reactivity
  - Predict the product of a nucleophilic acyl substitution
  - Follow the steps that make or hydrolyze an ester
lessons:
  - id: adding-hydride-and-carbon
    title: Adding Hydride and Carbon
    cards:
      - title: Hydride reduces a carbonyl
        text: |
          A carbonyl carbon is partly positive. A nucleophile bonds to it and pushes the π electrons onto oxygen, and a later **workup** with water or dilute acid protonates that oxygen.

          **NaBH₄** delivers hydride to aldehydes and ketones, giving primary and secondary alcohols. It barely touches esters.

          **LiAlH₄** is stronger and also reduces an ester, cutting it into two alcohols. Ethyl propanoate gives 1-propanol and ethanol. Neither reagent reduces a benzene ring or an isolated C=C.
      - title: Grignard reagents add carbon
        text: |
          A **Grignard reagent**, RMgBr, acts like R⁻. It adds once to an aldehyde or ketone, so CH₃MgBr turns cyclopentanone into 1-methylcyclopentanol.

          An **ester** reacts twice. The first addition expels alkoxide and leaves a ketone, which is attacked again.

          The reagent is also a very strong base. Any O–H or N–H destroys one equivalent, turning it into RH before it can add.
        figures:
          - alt: Cyclopentanone, and 1-methylcyclopentanol with the new methyl and the OH on the former carbonyl carbon.
            molecule: |
              O=C1CCCC1 ketone
              CC1(O)CCCC1 alcohol
      - title: The Wittig reaction
        text: |
          A phosphorus **ylide**, such as Ph₃P=CH₂ (Ph is C₆H₅), swaps its carbon for the oxygen of an aldehyde or ketone. The new C=C lies exactly where the C=O was, so that ylide turns acetone into (CH₃)₂C=CH₂.

          To make an ylide, let Ph₃P displace a halide by SN2. Then remove a proton from the carbon next to P⁺ with a strong base such as butyllithium.

          Of the two ways to split a target alkene, prefer the one with the less hindered halide.
    problems:
      - id: one-grignard-four-partners
        title: One Grignard reagent, four partners
        skill: 1
        prompt: |
          Each compound is treated with as much CH₃CH₂MgBr as it will consume, and then with dilute acid. Match it to the new organic compound that contains the reagent's ethyl group.
        match:
          - left: Formaldehyde, H₂C=O
            right: 1-Propanol
            why: The carbonyl carbon keeps its two hydrogens and gains one ethyl.
          - left: Ethanal, CH₃CH=O
            right: 2-Butanol
            why: The OH carbon ends up with H, methyl and ethyl.
          - left: Methyl acetate, CH₃CO₂CH₃
            right: 3-Methyl-3-pentanol
            why: The ester loses methoxide and takes two ethyl groups.
          - left: Methanol, CH₃OH
            right: Ethane
            why: The reagent takes the O–H proton and makes no C–C bond.
        steps:
          - title: Check for an acidic hydrogen
            text: |
              Methanol has one. Proton transfer is faster than any addition, and turns the ethyl group into CH₃CH₃.
          - title: Add one ethyl to each aldehyde
            text: |
              Neither has a group that can leave, so each stops as an alkoxide. Workup gives CH₃CH₂CH₂OH and CH₃CH₂CH(OH)CH₃.
          - title: Follow the ester past its first addition
            text: |
              Its intermediate expels CH₃O⁻ to give 2-butanone, which takes a second ethyl. The product is (CH₃CH₂)₂C(OH)CH₃.
        takeaway: A Grignard reagent adds once to an aldehyde, twice to an ester and not at all to an alcohol.
      - id: reduce-a-keto-ester
        title: Reducing a compound with two carbonyls
        skill: 1
        variants:
          - {reag: NaBH₄ in cold methanol, key: k, power: 'NaBH₄ is a mild donor of hydride. In the cold it attacks the ketone and leaves the ester.', end: 'The ketone becomes CH(OH)CH₃ while CO₂CH₃ survives.'}
          - {reag: 'excess LiAlH₄, followed by water', key: m, power: 'LiAlH₄ is strong enough for both. The ester loses methoxide to give an aldehyde, which is reduced at once.', end: 'The ketone becomes CH(OH)CH₃ and the ester becomes CH₂OH.'}
        prompt: |
          This keto ester is treated with @{reag}. Which two groups are on the ring in the major product?
        figures:
          - alt: A benzene ring with C(=O)CH₃ on one side and CO₂CH₃ on the other.
            molecule: |
              CC(=O)c1ccc(cc1)C(=O)OC
        choice:
          pick: key
          options:
            - id: j
              text: C(=O)CH₃ and CH₂OH
              why: That reduces the ester and spares the ketone, but the ketone is the more reactive of the two.
            - id: k
              text: CH(OH)CH₃ and CO₂CH₃
              why: That leaves the ester intact, as the milder NaBH₄ would.
            - id: l
              text: CH(OH)CH₃ and CH=O
              why: An aldehyde is more reactive than the ester that it came from, so this reagent could not stop there.
            - id: m
              text: CH(OH)CH₃ and CH₂OH
              why: Reducing the ester as well takes the stronger LiAlH₄.
        steps:
          - title: Compare the two carbonyl groups
            text: |
              The ester's OCH₃ donates a lone pair to its C=O, making that carbon less positive. The ketone is the easier target.
          - title: Judge the strength of the reagent
            text: |
              @{power}
          - title: Change only the groups that react
            text: |
              @{end}
        takeaway: Sodium borohydride can reduce a ketone beside an ester, while lithium aluminum hydride reduces both.
      - id: wittig-partners
        title: Choosing the halves of an alkene
        skill: 2
        variants:
          - {smi: 'CC=C1CCCCC1', ring: cyclohexane, ket: Cyclohexanone, ald: Ethanal, br: bromoethane, short: bromomethane, ol: Cyclohexanol, side: CHCH₃}
          - {smi: 'CCC=C1CCCC1', ring: cyclopentane, ket: Cyclopentanone, ald: Propanal, br: 1-bromopropane, short: bromoethane, ol: Cyclopentanol, side: CHCH₂CH₃}
        prompt: |
          This alkene is to be made by a Wittig reaction, with the ylide prepared from a bromide by as easy an SN2 step as possible. Which starting materials should be used?
        figures:
          - alt: One carbon of a @{ring} ring has a double bond to @{side}.
            molecule: |
              @{smi}
        choice:
          right: '@{ket} and @{br}'
          wrong:
            - text: '@{ald} and bromo@{ring}'
              why: The pieces fit, but this bromide is secondary and reacts sluggishly with bulky Ph₃P.
            - text: '@{ket} and @{short}'
              why: That is one carbon short. The ylide supplies the alkene carbon as well as the group on it.
            - text: '@{ol} and @{br}'
              why: An alcohol has no C=O, and would only protonate the ylide.
        steps:
          - title: Cut the target through its double bond
            text: |
              The pieces are the ring and @{side}. One gets =O, and the other gets H and Br.
          - title: Write out both plans
            text: |
              @{ket} would pair with @{br}. @{ald} would pair with bromo@{ring}.
          - title: Compare the two bromides
            text: |
              Ph₃P attacks a primary carbon much more easily than a secondary one. So @{br} should become the ylide, Ph₃P=@{side}.
        takeaway: Make the less substituted end of an alkene from the ylide, and the more substituted end from the carbonyl.
      - id: alcohol-to-alkene-by-wittig
        title: From an alcohol to a larger alkene
        skill: 2
        kind: chain
        prompt: |
          Order these reagents to turn benzyl alcohol, C₆H₅CH₂OH, into C₆H₅CH=C(CH₃)₂. Each is used once.
        order:
          - text: PBr₃
            why: The OH must become a leaving group before anything can displace it.
          - text: Ph₃P
            why: It needs the bromide, which it attacks to make a phosphonium salt.
          - text: Butyllithium
            why: The CH₂ is acidic enough only when it is next to a positive phosphorus.
          - text: Acetone
            why: It reacts with the finished ylide. Added earlier, it would consume the butyllithium.
        steps:
          - title: Find the alcohol's carbon in the target
            text: |
              It is the CH of the double bond. The C(CH₃)₂ end comes from acetone, so the alcohol must become the ylide C₆H₅CH=PPh₃.
          - title: Attach phosphorus to that carbon
            text: |
              Ph₃P cannot displace hydroxide, so use PBr₃ to make C₆H₅CH₂Br. An SN2 step then gives C₆H₅CH₂PPh₃⁺.
          - title: Make the ylide and use it
            text: |
              Butyllithium removes a proton from the CH₂. Acetone goes in only after that, and gives the alkene and Ph₃P=O.
        takeaway: An ylide is built in the order halide, phosphine, base, and only then meets the carbonyl.
      - id: grignard-consumed
        title: How much Grignard reagent is used up
        skill: 1
        kind: chain
        variants:
          - {smi: 'CCOC(=O)c1ccc(CO)cc1', desc: 'A benzene ring with CO₂CH₂CH₃ and CH₂OH.', n: 12, es: 1, al: 0, ox: 3, list: one ester}
          - {smi: 'COC(=O)c1cc(O)cc(C=O)c1', desc: 'A benzene ring with CO₂CH₃, OH and CH=O.', n: 15, es: 1, al: 1, ox: 4, list: one ester and one aldehyde}
          - {smi: 'COC(=O)c1cc(O)cc(c1)C(=O)OC', desc: 'A benzene ring with two CO₂CH₃ groups and an OH.', n: 8, es: 2, al: 0, ox: 5, list: two esters}
        let:
          k: 1 + 2 * es + al
        prompt: |
          A flask holds @{n} mmol of this compound in dry ether. How much CH₃MgBr is consumed when an excess is added and every group that can react does so?
        figures:
          - alt: '@{desc}'
            molecule: |
              @{smi}
        number:
          answer: n * k
          unit: mmol
          slips:
            - value: n * (k - 1)
              why: That counts only the additions. The O–H destroys one equivalent as methane.
            - value: n * (es + al)
              why: That allows one equivalent for each C=O and no more. An ester takes two, and the O–H takes another.
        verify: answer / n == ox
        steps:
          - title: Look for acidic hydrogens
            text: |
              The O–H reacts before anything else, giving CH₄ and a magnesium salt. That uses one equivalent without making a C–C bond.
          - title: Count the additions
            text: |
              An aldehyde or ketone takes one methyl. An ester takes two, because it passes through a ketone. This compound has @{list}, so there are @{k - 1} additions.
          - title: Scale up to the amount in the flask
            text: |
              Each molecule uses $1 + @{k - 1} = @{k}$ equivalents.
              $$@{k} \times @{n} = @{n * k}\ \text{mmol}$$
          - title: Check by following the magnesium
            text: |
              Every MgBr⁺ ends up paired with a negative oxygen, including those expelled from esters. The compound has @{ox} oxygens, which agrees.
        takeaway: Budget one equivalent of Grignard reagent for each O–H, one for each aldehyde or ketone and two for each ester.
  - id: acetals-imines-derivatives
    title: Acetals, Imines and Acid Derivatives
    cards:
      - title: Alcohols give acetals
        text: |
          Acid protonates a C=O, and an alcohol then adds to give a **hemiacetal**, with OH and OR on one carbon. That OH is protonated and leaves as water, helped by a lone pair on the OR. A second alcohol adds to the resulting cation, giving an **acetal**, with two OR groups on one carbon.

          Every step is reversible. Removing water makes the acetal, and excess aqueous acid turns it back into the carbonyl compound and the alcohols.
        figures:
          - alt: Acetone, its hemiacetal with methanol, and its dimethyl acetal.
            molecule: |
              CC(C)=O ketone
              CC(C)(O)OC hemiacetal
              CC(C)(OC)OC acetal
      - title: Amines give imines or enamines
        text: |
          An amine adds to a C=O in the same way, and mild acid helps water to leave. The result is an **iminium ion**, C=N⁺, which must shed a proton.

          If the nitrogen still has a hydrogen, it loses that and becomes an **imine**, C=N. Acetone and ethylamine give (CH₃)₂C=NCH₂CH₃.

          If it has none left, a neighboring carbon loses one instead. That gives an **enamine**, C=C–N.
      - title: The ladder of acid derivatives
        text: |
          In an **acid derivative**, RC(=O)–Y, a nucleophile can add and then push out Y. From most reactive to least, they run as follows.

          | Derivative | Y |
          |---|---|
          | Acyl chloride | Cl |
          | Anhydride | OC(=O)R |
          | Ester | OR |
          | Amide | NH₂, NHR, NR₂ |

          The more strongly Y donates its lone pair, the more it stabilizes the C=O and the worse it leaves. So a **weaker base** as Y means a more reactive derivative. Moving down the ladder is easy, and moving directly up is not.
    problems:
      - id: rank-acid-derivatives
        title: Four derivatives of acetic acid
        skill: 4
        prompt: |
          Order these compounds by how quickly hydroxide attacks and cleaves them, **fastest** first.
        figures:
          - alt: J is CH₃C(=O)OCH₃. K is CH₃C(=O)Cl. L is CH₃C(=O)N(CH₃)₂. M is CH₃C(=O)OC(=O)CH₃.
            molecule: |
              CC(=O)OC J
              CC(=O)Cl K
              CC(=O)N(C)C L
              CC(=O)OC(C)=O M
        order:
          - text: Compound K
            why: Chlorine donates very little to the C=O, and chloride is an excellent leaving group.
          - text: Compound M
            why: Two carbonyls compete for one oxygen's lone pairs, and acetate leaves fairly well.
          - text: Compound J
            why: Its oxygen donates to just one carbonyl, and methoxide is a strong base.
          - text: Compound L
            why: Nitrogen is the best donor and the worst leaving group.
        steps:
          - title: Identify the group that each would lose
            text: |
              The acyl chloride K loses Cl⁻, the anhydride M loses acetate, the ester J loses methoxide and the amide L loses its nitrogen group.
          - title: Compare those groups as bases
            text: |
              Their conjugate acids have $\text{p}K_a$ values of about −7, 5, 16 and 36. The weakest base, chloride, leaves most easily.
          - title: Check against the stability of the starting C=O
            text: |
              A more basic group also shares its lone pair more with the carbonyl, and that resonance is lost when hydroxide adds. Both effects give the order K, M, J, L.
        takeaway: The less basic the group on a carbonyl, the more reactive the derivative.
      - id: ketone-and-four-nucleophiles
        title: A ketone meets four nucleophiles
        skill: 3
        prompt: |
          Cyclohexanone is treated with an excess of each reagent and a little acid, and any water formed is removed. Match each reagent to the result.
        match:
          - left: CH₃NH₂
            right: A product with C=N
            why: Nitrogen has two hydrogens to lose, so it can end up neutral with a double bond.
          - left: (CH₃)₂NH
            right: A product with C=C
            why: Nitrogen loses its only hydrogen on adding, so the last proton comes from the ring.
          - left: (CH₃)₃N
            right: No lasting product
            why: With no hydrogen to lose, the nitrogen stays positive and simply leaves again.
          - left: CH₃OH
            right: A product with no double bond
            why: A second methanol adds after water leaves, giving an acetal.
        steps:
          - title: See which nucleophiles can add and become neutral
            text: |
              The attacking atom turns positive and has to lose a proton. (CH₃)₃N has none, so its addition just reverses.
          - title: Remove water from the other three adducts
            text: |
              Acid turns the OH into a leaving group. Each adduct becomes a cation, with C=N⁺ or C=O⁺.
          - title: Find how each cation loses its charge
            text: |
              The one from CH₃NH₂ still has an N–H and gives an imine. The one from (CH₃)₂NH loses a ring proton and gives an enamine. The one from methanol adds more methanol and gives an acetal.
        takeaway: Primary amines give imines, secondary amines give enamines, and alcohols give acetals.
      - id: most-reactive-ester
        title: The most reactive of four esters
        skill: 4
        kind: chain
        prompt: |
          Each of these esters has the form CH₃C(=O)–OR. Which transfers its acetyl group to an amine fastest?
        figures:
          - alt: R is 4-nitrophenyl in J, cyclohexyl in K, phenyl in L and 4-methoxyphenyl in M.
            molecule: |
              CC(=O)Oc1ccc(cc1)[N+](=O)[O-] J
              CC(=O)OC1CCCCC1 K
              CC(=O)Oc1ccccc1 L
              CC(=O)Oc1ccc(OC)cc1 M
        choice:
          right: Ester J
          wrong:
            - text: Ester L
              why: Phenoxide is stabilized by its ring, but a nitro group spreads the charge further still.
            - text: Ester K
              why: An alkoxide has no resonance. It is the strongest base here, and so the worst leaving group.
            - text: Ester M
              why: Methoxy activates a ring toward electrophiles. The amine is a nucleophile, so extra electron density does not help.
        steps:
          - title: Find what differs among the four reactions
            text: |
              The acetyl group and the amine are the same each time. Only the leaving group, RO⁻, changes.
          - title: Compare the stability of those anions
            text: |
              A benzene ring shares the oxygen's charge, while a cyclohexane ring cannot. A para nitro group takes that charge onto its own oxygens, while a para methoxy pushes electrons in.
          - title: Link stability to rate
            text: |
              4-Nitrophenol has a $\text{p}K_a$ near 7, against about 10 for the other phenols and 16 or more for the alcohol. J has by far the least basic leaving group and reacts fastest.
        takeaway: The ester of a more acidic alcohol or phenol is a better donor of its acyl group.
      - id: order-acetal-formation
        title: From an aldehyde to an acetal
        skill: 3
        kind: chain
        prompt: |
          In acidic methanol, ethanal becomes the acetal CH₃CH(OCH₃)₂. Order these intermediates as they appear along the way.
        order:
          - text: CH₃CH=OH⁺
            why: Protonation makes the carbonyl reactive enough for neutral methanol.
          - text: CH₃CH(OH)OCH₃
            why: Methanol adds to the protonated aldehyde and loses a proton, giving this hemiacetal.
          - text: CH₃CH(OH₂⁺)OCH₃
            why: The hemiacetal's OH must be protonated before it can leave.
          - text: CH₃CH=O⁺CH₃
            why: This is what remains when a lone pair on OCH₃ pushes out water.
          - text: CH₃CH(OCH₃)O⁺(H)CH₃
            why: The second methanol can add only after water has left, and this ion is one proton from the acetal.
        steps:
          - title: Activate the carbonyl and add one alcohol
            text: |
              Acid gives CH₃CH=OH⁺. Methanol attacks its carbon and then loses a proton, which makes the neutral hemiacetal.
          - title: Remove the original oxygen
            text: |
              Hydroxide cannot leave in acid, so the OH becomes OH₂⁺. It departs as water, and the OCH₃ stabilizes the cation as CH₃CH=O⁺CH₃.
          - title: Add the other alcohol
            text: |
              That cation is attacked just as the protonated aldehyde was. Losing one more proton gives the acetal and returns the catalyst.
        takeaway: An acetal forms by addition, loss of water and a second addition, with no anion at any stage.
      - id: hydrolyze-cyclic-acetal
        title: Hydrolysis of a ring with two ether links
        skill: 3
        kind: chain
        variants:
          - {smi: 'COC1CCCCO1', size: six, R: OCH₃, c: 5, ald: 5-Hydroxypentanal, alc: methanol, diol: '1,5-Pentanediol', small: methanal, eth: 5-Methoxypentanal, acid: 5-Hydroxypentanoic acid}
          - {smi: 'CCOC1CCCO1', size: five, R: OCH₂CH₃, c: 4, ald: 4-Hydroxybutanal, alc: ethanol, diol: '1,4-Butanediol', small: ethanal, eth: 4-Ethoxybutanal, acid: 4-Hydroxybutanoic acid}
        prompt: |
          This compound is hydrolyzed in excess aqueous acid. What are the products, written in their open-chain forms?
        figures:
          - alt: A saturated @{size}-membered ring contains one oxygen. A carbon next to that oxygen carries @{R}.
            molecule: |
              @{smi}
        choice:
          right: '@{ald} and @{alc}'
          wrong:
            - text: '@{diol} and @{small}'
              why: That makes the C=O from the side chain. Only the carbon that had two bonds to oxygen becomes a carbonyl.
            - text: '@{eth} and water'
              why: That moves the side chain onto the ring's oxygen. It leaves with its own oxygen, as an alcohol.
            - text: '@{acid} and @{alc}'
              why: An acid's carbon has three bonds to oxygen, and this one has two. Hydrolysis does not oxidize it.
        steps:
          - title: Look for a carbon bonded to two oxygens
            text: |
              The ring carbon that carries @{R} is also bonded to the ring's oxygen. This is an acetal, not a pair of ordinary ethers.
          - title: Break both of that carbon's bonds to oxygen
            text: |
              Each oxygen leaves as an OH group, and water supplies a new C=O. The carbon has one hydrogen, so it becomes an aldehyde.
          - title: See what stays connected
            text: |
              The side chain floats off as @{alc}. The ring's oxygen is still on the far end of the chain, at C@{c}. @{ald} is the result, and in solution it closes reversibly to a cyclic hemiacetal.
        takeaway: The carbon with two single bonds to oxygen is the hidden carbonyl of an acetal.
  - id: acyl-substitution
    title: Acyl Substitution and Esters
    cards:
      - title: Add, then eliminate
        text: |
          In **nucleophilic acyl substitution**, a nucleophile adds to the C=O to give a **tetrahedral intermediate**. The C=O then re-forms and expels the best leaving group. It is the bond to the **carbonyl carbon** that breaks.

          Water gives an acid, an alcohol gives an ester, a carboxylate gives an anhydride and an amine gives an amide. So propanoyl chloride and methanol give methyl propanoate and HCl.

          An amine attacks much faster than a neutral alcohol. But HCl protonates any amine present, and an ammonium ion is not a nucleophile.
        figures:
          - alt: Propanoyl chloride and methyl propanoate.
            molecule: |
              CCC(=O)Cl chloride
              CCC(=O)OC ester
      - title: Making an ester in acid
        text: |
          In a **Fischer esterification**, acid protonates a carboxylic acid's C=O, and an alcohol adds. A proton moves to one of the OH groups, which leaves as water. Losing the last proton gives the ester.

          Butanoic acid and ethanol give ethyl butanoate in this way. All the steps are reversible, so excess alcohol drives the reaction forward, and excess water hydrolyzes the ester along the same path.
      - title: Splitting an ester in base
        text: |
          In **saponification**, hydroxide adds to an ester's carbonyl carbon, and the intermediate expels an alkoxide. The alkoxide then takes the proton of the new carboxylic acid.

          That last step is so favorable that the reaction cannot reverse, and one hydroxide is used up for each ester. Methyl benzoate and NaOH give sodium benzoate and methanol.

          A cyclic ester, or **lactone**, reacts in the same way, but its two halves stay joined.
    problems:
      - id: benzoyl-chloride-products
        title: One acyl chloride, four nucleophiles
        skill: 5
        prompt: |
          Benzoyl chloride, C₆H₅COCl, reacts with each reagent. Match the reagent to the kind of compound formed.
        match:
          - left: Sodium acetate, CH₃CO₂Na
            right: An anhydride
            why: The attacking oxygen already has a C=O beside it, so it ends up between two.
          - left: Phenol, C₆H₅OH, with pyridine
            right: An ester
            why: The phenol's oxygen links the acyl group to a ring carbon.
          - left: Excess H₂NCH₂CH₂OH
            right: An amide
            why: The nitrogen is a much better nucleophile than the neutral OH, so it wins the acyl group.
          - left: Warm water
            right: A carboxylic acid
            why: Water adds and loses a proton, leaving OH in place of Cl.
        steps:
          - title: Find the attacking atom in each reagent
            text: |
              It is oxygen in acetate, phenol and water. The amino alcohol offers both N and O, and the less electronegative nitrogen shares its lone pair more readily.
          - title: Put that atom in place of chlorine
            text: |
              Each adds to the C=O and chloride is expelled. A neutral nucleophile also loses a proton.
          - title: Name each new group
            text: |
              Acetate gives C(=O)–O–C(=O), an anhydride. Phenol gives the ester C(=O)–OC₆H₅, the amine gives the amide C(=O)–NHCH₂CH₂OH, and water gives C(=O)–OH.
        takeaway: Replace the leaving group with the best nucleophilic atom, and keep the C=O.
      - id: order-fischer-esterification
        title: The steps of an esterification
        skill: 6
        prompt: |
          Acetic acid and methanol form an ester when warmed with a little H₂SO₄. Order the steps of the mechanism.
        order:
          - text: The C=O oxygen gains a proton
            why: Methanol is too weak a nucleophile to attack the neutral acid at a useful rate.
          - text: Methanol bonds to carbon
            why: The protonated carbonyl is now a strong enough electrophile.
          - text: A proton moves from the OCH₃ oxygen to an OH
            why: That oxygen became positive when methanol added, and the transfer creates a good leaving group.
          - text: A C–O bond breaks, releasing water
            why: An OH can leave only after it has become OH₂⁺.
          - text: The C=O oxygen loses a proton
            why: Expelling water leaves a protonated ester, which hands back the catalyst.
        steps:
          - title: Work out what the catalyst is for
            text: |
              Both reactants are sluggish. Protonating the C=O makes its carbon positive enough for methanol to add.
          - title: Choose what leaves the tetrahedral intermediate
            text: |
              At this point the best leaving group is the methanol that just arrived. To go forward, its proton must move to one of the two OH groups.
            figures:
              - alt: A carbon bonded to methyl, OH, OCH₃ and a positive OH₂.
                molecule: |
                  CC(O)(OC)[OH2+]
          - title: Rebuild the carbonyl
            text: |
              A lone pair on the remaining OH pushes out water and forms C=OH⁺. Losing that proton gives methyl acetate.
        takeaway: Acid helps twice in an esterification, by activating the C=O and by letting OH leave as water.
      - id: follow-oxygen-label
        title: Following a labeled oxygen
        skill: 6
        kind: chain
        variants:
          - {exp: 'Ethyl acetate with ¹⁸O as the oxygen between its carbonyl and ethyl groups is hydrolyzed with ordinary aqueous NaOH.', key: alc, end: 'The labeled oxygen leaves with the ethyl group, so it is found in the ethanol.'}
          - {exp: 'Ordinary ethyl acetate is hydrolyzed with NaOH in water, both made with ¹⁸O.', key: acid, end: 'Labeled oxygen bonds only to the carbonyl carbon, so it is found in the acetate. The ethanol keeps the ordinary oxygen that it had in the ester.'}
        prompt: |
          @{exp} Which of the organic products contains the ¹⁸O?
        choice:
          pick: key
          options:
            - id: alc
              text: Only the ethanol
              why: That would need hydroxide to attack the ethyl group by SN2. It attacks the carbonyl carbon far faster.
            - id: acid
              text: Only the acetate
              why: That would need the O–ethyl bond to break. It is the bond from that oxygen to the carbonyl carbon that breaks.
            - id: both
              text: Both, about equally
              why: The three oxygens of the intermediate are not all alike. One stays bonded to the ethyl group throughout.
            - id: none
              text: Neither of them
              why: '@{key == "alc" ? "The label could escape into the water only if both of its bonds to carbon broke, and just one does." : "Hydroxide is not just a catalyst here. Its oxygen is built into a product."}'
        steps:
          - title: Decide which carbon is attacked
            text: |
              Hydroxide adds to the carbonyl carbon. The tetrahedral intermediate carries O⁻, OH and OCH₂CH₃.
          - title: Identify the bond that breaks
            text: |
              As the C=O re-forms, the whole OCH₂CH₃ group leaves. Its bond from oxygen to ethyl is never touched.
          - title: Track the label
            text: |
              @{end}
        takeaway: When an ester is saponified, the alcohol keeps the oxygen that it was bonded to.
      - id: open-cyclic-anhydride
        title: A cyclic anhydride and an alcohol
        skill: 5
        kind: chain
        variants:
          - {smi: 'O=C1CCC(=O)O1', size: five, mid: (CH₂)₂, alc: methanol, R: CH₃}
          - {smi: 'O=C1CCCC(=O)O1', size: six, mid: (CH₂)₃, alc: ethanol, R: C₂H₅}
        prompt: |
          This anhydride is warmed with excess @{alc}, with no catalyst, just until it has all reacted. What is the major product?
        figures:
          - alt: A @{size}-membered ring in which one oxygen lies between two C=O groups.
            molecule: |
              @{smi}
        choice:
          right: HO₂C@{mid}CO₂@{R}
          wrong:
            - text: '@{R}O₂C@{mid}CO₂@{R}'
              why: Once the ring opens, the other end is a carboxylic acid, which esterifies only slowly without a strong acid.
            - text: HO₂C@{mid}CO₂H
              why: That is the product with water as the nucleophile.
            - text: HOCH₂@{mid}CO₂@{R}
              why: That would come from a lactone. Here the leaving oxygen is on a second C=O, which nothing reduces.
        steps:
          - title: Add the nucleophile to one carbonyl
            text: |
              The two are equivalent. The oxygen of @{alc} bonds to either, giving a tetrahedral intermediate.
          - title: Expel the best leaving group
            text: |
              The ring's oxygen leaves as a carboxylate. It is still tied on through the @{mid} chain, so the ring opens and nothing is lost.
          - title: Ask whether the product can react again
            text: |
              After a proton transfer, one end is an ester and the other an acid. Both are far less reactive than an anhydride, so the reaction stops at HO₂C@{mid}CO₂@{R}.
        takeaway: An anhydride acylates once, and its other half is the leaving group.
      - id: amide-yield
        title: The most amide from a given mixture
        skill: 5
        kind: chain
        variants:
          - {amine: CH₃NH₂, a: 40, b: 50, M: 135.2}
          - {amine: (CH₃)₂NH, a: 25, b: 30, M: 149.2}
          - {amine: (CH₃CH₂)₂NH, a: 60, b: 84, M: 177.2}
        prompt: |
          In a dry, inert solvent, @{a} mmol of benzoyl chloride is mixed with @{b} mmol of @{amine}. Nothing else is added, and nothing escapes. What is the greatest mass of the amide (@{M} g/mol) that can be expected?
        number:
          answer: b / 2 * M / 1000
          significant: 3
          unit: g
          slips:
            - value: a * M / 1000
              why: That uses one amine for each acyl chloride. The HCl released ties up a second amine as its salt.
            - value: b * M / 1000
              why: That turns all the amine into amide, which would take more acyl chloride than there is.
        verify: 'left = iterate(f(s) = (s[1] >= 1 and s[2] >= 2 ? s + [-1, -2] : s), [a, b], 100); near(answer * 1000 / M, a - left[1])'
        steps:
          - title: Account for everything that the substitution produces
            text: |
              Each amide comes with one HCl. The amide is not basic, so the acid protonates another molecule of amine, which can then no longer attack.
          - title: Find the limiting reactant
            text: |
              All the acyl chloride would need $2 \times @{a} = @{2 * a}$ mmol of amine, and there is less. The amine limits the amide to
              $$\frac{@{b}}{2} = @{b / 2}\ \text{mmol}$$
          - title: Convert that amount to a mass
            text: |
              The other half of the amine ends up as its ammonium chloride.
              $$@{b / 2000} \times @{M} \approx @{sig(b / 2 * M / 1000, 3)}\ \text{g}$$
        takeaway: An acyl chloride needs two equivalents of amine, unless another base takes up the HCl.
