skills:
  - Pick the oxidant that takes an alcohol to a target
  - Plan a Williamson ether synthesis
  - Predict how an epoxide opens in acid or base
  - Read functional groups from an infrared spectrum
  - Get a formula from a molecular ion and its isotope peaks
  - Work out a structure from its proton NMR spectrum
lessons:
  - id: oxidations-and-ethers
    title: Oxidations and Ethers
    cards:
      - title: How far an alcohol oxidizes
        text: |
          Oxidation makes a C=O by removing the H of the OH and an H from the **same carbon**. A secondary alcohol gives a ketone, and a tertiary one has no such H to lose.

          A primary alcohol gives an aldehyde. **PCC**, used in a dry solvent, stops there. **Jones reagent**, CrO₃ in aqueous acid, goes on to the carboxylic acid, because water adds to the aldehyde and gives it a new H–C–OH unit. These are the two products from 1-propanol.
        figures:
          - alt: Propanal, from PCC, and propanoic acid, from Jones reagent.
            molecule: |
              CCC=O PCC
              CCC(=O)O Jones
      - title: The Williamson synthesis
        text: |
          NaH turns an alcohol into an **alkoxide**, which attacks an alkyl halide by SN2 to give an ether.

          An ether has two C–O bonds, so there are two plans. Choose the one with the less hindered **halide**, ideally methyl or primary. A tertiary halide eliminates, and a halogen on a benzene ring cannot be attacked from behind.

          So methoxycyclohexane is best made from the alkoxide of cyclohexanol and CH₃I.
      - title: Turning OH into a leaving group
        text: |
          An alcohol can also be the partner that is attacked. Tosyl chloride (TsCl) in pyridine turns it into a **tosylate**, ROTs. Only the O–H bond is replaced, so the carbon keeps its geometry.

          PBr₃ turns an alcohol into a bromide by an SN2 step, so the carbon is **inverted**.

          To follow a stereocenter through a sequence, count the steps that break a bond to that carbon. Two inversions restore the original geometry.
    problems:
      - id: oxidize-butanols
        title: Oxidizing the butanols
        skill: 1
        prompt: |
          Match each combination to its outcome at room temperature. The oxidant is in excess.
        match:
          - left: 1-Butanol and dry PCC
            right: An aldehyde
            why: Without water, the oxidation of a primary alcohol stops after one stage.
          - left: 2-Methyl-1-propanol and Jones reagent
            right: A carboxylic acid
            why: The chain is branched, but the alcohol is primary, and water lets it be oxidized twice.
          - left: 2-Butanol and Jones reagent
            right: A ketone
            why: Its OH carbon has one hydrogen, so even a strong oxidant acts only once.
          - left: 2-Methyl-2-propanol and dry PCC
            right: No oxidation
            why: Its OH carbon has no hydrogen to give up.
        steps:
          - title: Count the hydrogens on each OH carbon
            text: |
              1-Butanol and 2-methyl-1-propanol both end in CH₂OH and have two. 2-Butanol has one, and 2-methyl-2-propanol has none.
          - title: Settle the cases in which the oxidant makes no difference
            text: |
              With one hydrogen, 2-butanol can only become 2-butanone. With none, the tertiary alcohol cannot form a C=O without breaking a C–C bond.
          - title: Look for water with the primary alcohols
            text: |
              Dry PCC leaves butanal. In Jones reagent, the aldehyde adds water and is oxidized again, to 2-methylpropanoic acid.
        takeaway: The choice between PCC and Jones reagent changes the product only for a primary alcohol.
      - id: williamson-partners
        title: Choosing the halves of an ether
        skill: 2
        variants:
          - {smi: 'CCOC(C)(C)C', name: tert-butyl ethyl ether, R: (CH₃)₃C, grp: tert-butyl, fail: 'A tertiary halide is too crowded for SN2, so ethoxide eliminates HBr from it instead.'}
          - {smi: 'CCOc1ccccc1', name: ethyl phenyl ether, R: C₆H₅, grp: phenyl, fail: 'The back of the C–Br bond in bromobenzene lies inside the ring, so SN2 cannot happen there.'}
        prompt: |
          Which pair of reactants gives the best yield of @{name}?
        figures:
          - alt: An oxygen joins an ethyl group to a @{grp} group.
            molecule: |
              @{smi}
        choice:
          right: '@{R}ONa and CH₃CH₂Br'
          wrong:
            - text: CH₃CH₂ONa and @{R}Br
              why: '@{fail}'
            - text: '@{R}ONa and CH₃CH₂OH'
              why: Ethanol has no good leaving group, so the two can only exchange a proton.
            - text: '@{R}OH and CH₃CH₂Br'
              why: The roles are right, but without a base the neutral oxygen is too weak a nucleophile.
        steps:
          - title: Cut the ether on each side of its oxygen
            text: |
              One piece keeps the oxygen and the other becomes a halide. The halide could be ethyl bromide or @{grp} bromide.
          - title: Test each halide in an SN2 reaction
            text: |
              @{fail} Ethyl bromide is primary and is easily attacked.
          - title: Make the oxygen reactive enough
            text: |
              The @{grp} piece must supply the oxygen, and as an anion. So use @{R}ONa with CH₃CH₂Br.
        takeaway: The group that cannot undergo SN2 must be the one that brings the oxygen.
      - id: oxidize-a-diol
        title: One oxidant and two alcohol groups
        skill: 1
        variants:
          - {smi: 'O=CC1CCC(=O)CC1', grp: CH=O, end: an aldehyde, key: pcc, how: 'The oxidation must stop after one stage, so water has to be kept out. PCC in dry CH₂Cl₂ does both jobs.'}
          - {smi: 'OC(=O)C1CCC(=O)CC1', grp: CO₂H, end: a carboxylic acid, key: jones, how: 'The aldehyde must be oxidized again, which needs water. CrO₃ in aqueous acid does both jobs.'}
        prompt: |
          Which reagent, used in excess, turns the diol into the target?
        figures:
          - alt: The diol is a cyclohexane with OH on C1 and CH₂OH on C4. The target has a ring C=O at C1 and @{grp} on C4.
            molecule: |
              OCC1CCC(O)CC1 diol
              @{smi} target
        choice:
          pick: key
          options:
            - id: pcc
              text: PCC in dry CH₂Cl₂
              why: That makes the ketone, but without water the side chain stops at the aldehyde.
            - id: jones
              text: CrO₃ in aqueous acid
              why: That makes the ketone, but it carries the side chain past the aldehyde to the acid.
            - id: hydride
              text: NaBH₄ in methanol
              why: This is a reducing agent. It turns C=O groups into alcohols, the opposite change.
            - id: acid
              text: Hot, concentrated H₃PO₄
              why: Acid alone removes water to make alkenes. It is the chromium in Jones reagent that oxidizes.
        steps:
          - title: Classify the two alcohol groups
            text: |
              The OH on the ring is secondary, and the CH₂OH is primary.
          - title: See what each has to become
            text: |
              The ring carbon becomes a ketone, which either chromium reagent can achieve. The primary carbon becomes @{end}, so it decides the choice.
          - title: Match the conditions to the primary carbon
            text: |
              @{how}
        takeaway: With several OH groups, let the fate of the primary one choose the oxidant.
      - id: bromide-to-aldehyde
        title: Moving a functional group along a chain
        skill: 1
        kind: chain
        prompt: |
          Order these reagents to turn (CH₃)₃CBr into the aldehyde (CH₃)₂CHCH=O. Each is used once.
        order:
          - text: NaOCH₂CH₃ and heat
            why: Elimination is the only way to involve an end carbon, by making it part of a C=C.
          - text: BH₃
            why: It needs the alkene, and puts boron on the CH₂ end.
          - text: H₂O₂ and NaOH
            why: This replaces the boron just added with OH.
          - text: PCC
            why: It needs the primary alcohol, which it takes only as far as the aldehyde.
        steps:
          - title: Work back from the aldehyde
            text: |
              It comes from the primary alcohol (CH₃)₂CHCH₂OH, with PCC to avoid making the acid.
          - title: Find a source for that alcohol
            text: |
              Its OH is on the less substituted carbon of (CH₃)₂C=CH₂. That calls for BH₃, followed by H₂O₂ and NaOH.
          - title: Connect the alkene to the starting material
            text: |
              A tertiary bromide and a strong base give that alkene by E2. Forward, the route is elimination, hydroboration, replacement of boron and oxidation.
        takeaway: Eliminating and adding back the other way round moves a functional group by one carbon.
      - id: ether-with-inversion
        title: An ether of one configuration
        skill: 2
        kind: chain
        variants:
          - {a: S, b: R}
          - {a: R, b: S}
        prompt: |
          Which route turns (@{a})-2-butanol into (@{b})-2-methoxybutane rather than its enantiomer or a racemic mixture? Ignore any alkene by-product.
        choice:
          right: TsCl and pyridine, then NaOCH₃
          wrong:
            - text: NaH in dry ether, then CH₃I
              why: The SN2 step happens at the methyl carbon. No bond to the stereocenter breaks, so it stays @{a}.
            - text: PBr₃ in cold ether, then NaOCH₃
              why: Both steps invert the stereocenter, so the ether ends up @{a} again.
            - text: NaH in dry ether, then CH₃OTs
              why: A tosylate causes inversion only at its own carbon, which here is the methyl.
        steps:
          - title: Translate the letters into geometry
            text: |
              In both compounds the priorities run oxygen, ethyl, methyl, H. So going from @{a} to @{b} takes a real inversion at C2.
          - title: Count the inversions at C2 in each route
            text: |
              Making the alkoxide and methylating it never breaks the C2–O bond, so there are none. PBr₃ inverts once and methoxide inverts again, making two.
          - title: Find the route with exactly one
            text: |
              Tosylation leaves the C2–O bond intact. Methoxide then displaces the tosylate from behind, giving the @{b} ether.
        takeaway: A stereocenter's geometry changes only in a step that breaks one of its own bonds.
  - id: epoxides-and-infrared
    title: Epoxides and Infrared Spectra
    cards:
      - title: Two ways to open an epoxide
        text: |
          An **epoxide** is a strained three-membered ether. A nucleophile opens it from the side **opposite** the oxygen, which stays on the other carbon as an OH.

          A strong, basic nucleophile attacks the **less substituted** carbon, as in any SN2 reaction.

          In acid, the oxygen is protonated before the attack. A **tertiary** carbon then holds much of the positive charge, so even a weak nucleophile attacks there, still from behind.
      - title: One epoxide, two products
        text: |
          This epoxide has one CH₂ and one tertiary carbon. Cyanide is a strong nucleophile, so it attacks the CH₂ and leaves a tertiary alcohol.

          Dry HCl protonates the oxygen, so chloride attacks mainly the tertiary carbon and leaves a primary alcohol. In both products, the OH is the epoxide's own oxygen.
        figures:
          - alt: An epoxide shares one carbon with a cyclopentane ring. Cyanide gives a ring with OH and CH₂CN on that carbon. HCl gives a ring with Cl and CH₂OH on it.
            molecule: |
              C1CCC2(C1)CO2 epoxide
              N#CCC1(O)CCCC1 with cyanide
              OCC1(Cl)CCCC1 with HCl
      - title: Bonds absorb at their own frequencies
        text: |
          An **infrared (IR) spectrum** dips at the wavenumbers where bonds vibrate. Read the region above 1500 cm⁻¹, and note what is missing too.

          | Bond | cm⁻¹ | Look |
          |---|---|---|
          | Alcohol O–H | 3200–3550 | broad |
          | Acid O–H | 2500–3300 | very broad |
          | Alkyne C–H | 3300 | sharp |
          | Alkyl C–H | 2850–2960 | common |
          | Aldehyde C–H | 2720, 2820 | weak |
          | C≡N | 2250 | sharp |
          | C≡C | 2120 | weak |
          | C=O | 1680–1750 | strong |
          | C=C | 1650 | weak |
    problems:
      - id: match-ir-bands
        title: Four compounds and their bands
        skill: 4
        prompt: |
          Match each compound to the IR absorptions, in cm⁻¹, that identify it.
        match:
          - left: CH₃CH₂CH₂CH=O
            right: 2720 (weak) and 1730 (strong)
            why: An aldehyde shows its own C–H stretch as well as the C=O.
          - left: CH₂=CHCH₂CH₂OH
            right: 3340 (broad) and 1640 (weak)
            why: Hydrogen bonding broadens the O–H band, and the C=C absorbs weakly.
          - left: HC≡CCH₂OCH₃
            right: 3300 (sharp) and 2120 (weak)
            why: These are the end C–H of an alkyne and its triple bond.
          - left: CH₃CH₂C(=O)CH₃
            right: 1715 (strong), with none at 2720
            why: A ketone has a C=O with no hydrogen on its carbon.
        steps:
          - title: Look for the carbonyl compounds
            text: |
              A strong band a little above 1700 cm⁻¹ means C=O, so two of the sets belong to the aldehyde and the ketone.
          - title: Tell those two apart
            text: |
              Their C=O bands are close together. The surer sign is the weak band at 2720 cm⁻¹, from the H on an aldehyde's carbonyl carbon.
          - title: Use the shape of the bands near 3300
            text: |
              O–H groups form hydrogen bonds of many strengths, so their band is broad. An alkyne's C–H gives a sharp one. The weak bands confirm this, since C≡C vibrates faster than C=C.
        takeaway: A band's shape and its companions matter as much as its position.
      - id: open-an-epoxide
        title: Methanol opens an epoxide
        skill: 3
        variants:
          - {cond: a trace of H₂SO₄, key: tert, who: 'The acid protonates the ring oxygen, and the nucleophile is neutral methanol.', where: 'The tertiary carbon supports positive charge better, so its C–O bond is the longer and weaker one. Methanol attacks there.', f: (CH₃)₂C(OCH₃)CH₂OH}
          - {cond: NaOCH₃, key: prim, who: 'Nothing here can protonate the ring, and the nucleophile is the strongly basic methoxide ion.', where: 'With no positive charge to guide it, methoxide takes the easier SN2 path and attacks the CH₂.', f: (CH₃)₂C(OH)CH₂OCH₃}
        prompt: |
          This epoxide is dissolved in methanol containing @{cond}. What is the major product?
        figures:
          - alt: A three-membered ring of O, CH₂ and a carbon with two methyl groups.
            molecule: |
              CC1(C)CO1
        choice:
          pick: key
          options:
            - id: tert
              text: (CH₃)₂C(OCH₃)CH₂OH
              why: Attack at the tertiary carbon needs a protonated ring. In base, crowding decides.
            - id: prim
              text: (CH₃)₂C(OH)CH₂OCH₃
              why: The CH₂ is less crowded, but in the protonated ring the positive charge lies mostly on the tertiary carbon.
            - id: diol
              text: (CH₃)₂C(OH)CH₂OH
              why: A diol needs water or hydroxide as the nucleophile, and the solvent here is methanol.
            - id: diether
              text: (CH₃)₂C(OCH₃)CH₂OCH₃
              why: Only one C–O bond breaks. The ring's oxygen stays behind and gains a proton, not a methyl.
        steps:
          - title: Identify the species that actually react
            text: |
              @{who}
          - title: Choose the carbon that is attacked
            text: |
              @{where}
          - title: Leave the ring oxygen on the other carbon
            text: |
              After a proton transfer, the product is @{f}.
        takeaway: Base opens an epoxide at the less crowded carbon, while acid opens it at a tertiary one.
      - id: read-an-ir-spectrum
        title: A compound from its infrared spectrum
        skill: 4
        variants:
          - {key: acid, oh: 0, ac: 1.1, co: 2.6, cn: 0, desc: 'A very broad dip runs from about 3300 to 2500, with a narrower dip on it near 2950. A deep, narrow dip lies near 1710.', low: 'There is a strong band near 1710 cm⁻¹, so the compound has a C=O.', high: 'A very broad band spreads from about 3300 to 2500 cm⁻¹, right across the C–H band. That is the O–H of a carboxylic acid.', name: butanoic acid}
          - {key: alc, oh: 1.4, ac: 0, co: 0, cn: 0, desc: 'A broad, deep dip is centered near 3350, and a narrower one near 2950. There are no others.', low: 'Nothing absorbs near 1700 cm⁻¹, so there is no C=O.', high: 'A broad band near 3350 cm⁻¹ stands clear of the C–H band. That is the O–H of an alcohol.', name: 1-butanol}
          - {key: ket, oh: 0, ac: 0, co: 2.6, cn: 0, desc: 'There is a dip near 2950 and a deep, narrow dip near 1710. There are no others.', low: 'There is a strong band near 1710 cm⁻¹, so the compound has a C=O.', high: 'Only the alkyl C–H band near 2950 cm⁻¹ appears, so there is no O–H of either kind.', name: 2-butanone}
        prompt: |
          This is a simplified IR spectrum of a pure liquid, above 1500 cm⁻¹. Which compound is it?
        figures:
          - alt: '@{desc}'
            plot: |
              x 4000..1500 "Wavenumber (cm⁻¹)" step=500
              y 0..100 "Transmittance (%)" step=25
              fn 95*exp(-@{oh}*exp(-((x-3350)/150)^2) - @{ac}*exp(-((x-2950)/340)^2) - 0.9*exp(-((x-2945)/55)^2) - @{co}*exp(-((x-1713)/24)^2)) blue
        choice:
          pick: key
          options:
            - id: acid
              text: Butanoic acid
              why: An acid needs both a C=O band and a very broad O–H band that reaches down to 2500 cm⁻¹.
            - id: alc
              text: 1-Butanol
              why: An alcohol has no C=O, so it cannot explain the strong band near 1710 cm⁻¹.
            - id: ket
              text: 2-Butanone
              why: A ketone has no O–H, so it cannot explain the broad band.
            - id: both
              text: 4-Hydroxy-2-butanone
              why: That would show both a C=O band and a separate alcohol band near 3400 cm⁻¹, and this spectrum has only one of the two.
        steps:
          - title: Check the carbonyl region
            text: |
              @{low}
          - title: Check the region of bonds to hydrogen
            text: |
              @{high}
          - title: Find the compound that fits both findings
            text: |
              A match must explain each band that is present and predict none that is absent. Only @{name} does.
        takeaway: Ask whether there is a C=O, and then whether there is an O–H and how broad it is.
      - id: epoxide-on-a-ring
        title: Opening an epoxide fused to a ring
        skill: 3
        kind: chain
        prompt: |
          This epoxide reacts with NaSCH₃, and water is then added. Call the carbon with the methyl group C1, and the other epoxide carbon C2. Where is the SCH₃ group in the major product?
        figures:
          - alt: A cyclohexane ring with an oxygen bridging two neighboring carbons, one of which carries a methyl group.
            molecule: |
              CC12CCCCC1O2
        choice:
          right: On C2, trans to the OH
          wrong:
            - text: On C2, cis to the OH
              why: That has sulfur arrive on the face that the oxygen covers. It must attack from behind the C–O bond.
            - text: On C1, trans to the OH
              why: The tertiary carbon is attacked only when acid has protonated the ring. Here the water comes afterward.
            - text: On C1, cis to the OH
              why: That would need a free tertiary cation, which cannot form under these basic conditions.
        steps:
          - title: Classify the conditions
            text: |
              CH₃S⁻ is a strong nucleophile and no acid is present, so this is a plain SN2 attack on the neutral epoxide.
          - title: Choose the carbon
            text: |
              C1 is tertiary and C2 is secondary, so sulfur bonds to C2. The oxygen stays on C1 as an alkoxide.
          - title: Follow the faces
            text: |
              If the oxygen bridges the top face, sulfur arrives from below. The C1–O bond is untouched and still points up, so after protonation the OH and SCH₃ are trans.
        takeaway: Opening an epoxide on a ring leaves the nucleophile trans to the OH.
      - id: identify-by-oxidation
        title: Spectra before and after an oxidation
        skill: 4
        kind: chain
        variants:
          - {obs: 'a strong band at 1715 cm⁻¹ and no broad band', key: sec, prod: 'A C=O with no O–H is a ketone or an aldehyde, and an aldehyde would not survive Jones reagent. The product is a ketone.', end: 'A ketone comes from a secondary alcohol, and the only one with this formula is 2-butanol.'}
          - {obs: 'a strong band at 1710 cm⁻¹ and a very broad one from 2500 to 3300 cm⁻¹', key: prim, prod: 'A C=O together with so broad and low an O–H band is a carboxylic acid, not leftover alcohol.', end: 'An acid comes from a primary alcohol, and the only one offered is 2-methyl-1-propanol.'}
        prompt: |
          A compound C₄H₁₀O has a broad IR band at 3350 cm⁻¹. Excess Jones reagent turns it into a product with @{obs}. Which of these could be the original compound?
        choice:
          pick: key
          options:
            - id: sec
              text: 2-Butanol
              why: It would give a ketone, which has no O–H band at all.
            - id: prim
              text: 2-Methyl-1-propanol
              why: Jones reagent takes a primary alcohol to an acid, which would show a very broad O–H band.
            - id: tert
              text: 2-Methyl-2-propanol
              why: It fits the starting spectrum, but a tertiary alcohol has no hydrogen to lose from its OH carbon.
            - id: ether
              text: Diethyl ether
              why: It has the right formula, but no O–H to absorb at 3350 cm⁻¹.
        steps:
          - title: Interpret the starting spectrum
            text: |
              C₄H₁₀O has no ring or π bond, so it is an alcohol or an ether. The broad band shows an O–H.
          - title: Interpret the product's spectrum
            text: |
              @{prod}
          - title: Reason back to the class of alcohol
            text: |
              @{end}
        takeaway: The spectrum of an oxidation product shows whether an alcohol was primary or secondary.
  - id: mass-spectra-and-nmr
    title: Mass Spectra and Proton NMR
    cards:
      - title: The molecular ion and its neighbors
        text: |
          The **molecular ion**, M, appears at the mass-to-charge ratio (m/z) of a molecule made of the lightest common isotopes. These are H 1, C 12, O 16, F 19, Cl 35 and Br 79.

          Carbon-13 adds a peak at M+1, about **1.1% of M for each carbon**. So an M+1 that is 4.4% of M means four carbons.

          Chlorine's isotopes, 35 and 37, occur in a **3:1** ratio, and bromine's, 79 and 81, in a **1:1** ratio. Each such atom independently can add two mass units. Fluorine has only one isotope.
      - title: Signals and their positions
        text: |
          In **proton NMR**, hydrogens related by symmetry or by bond rotation share one signal. Its **integral** counts them, and its **shift**, δ in ppm, shows their surroundings.

          | Hydrogen | δ |
          |---|---|
          | Plain alkyl | 0.9–1.8 |
          | On C next to C=O or benzene | 2.0–2.7 |
          | On C bonded to O | 3.3–5.1 |
          | On a benzene ring | 6.5–8.2 |
          | Formate ester, H–C(=O)O | 8.0 |
          | Aldehyde | 9.5–10 |
          | Carboxylic acid | 11–13 |
      - title: Splitting counts the neighbors
        text: |
          A signal is split into $n + 1$ lines by $n$ hydrogens on the **adjacent** carbons, giving a singlet, doublet, triplet, quartet and so on. Equivalent hydrogens do not split each other, and splitting does not usually cross an O or a C=O.

          In 2-butanone, the ethyl group gives a 2H quartet at δ 2.4 and a 3H triplet at δ 1.0. The other methyl is a singlet at δ 2.1.

          Two 2H doublets in the benzene region suggest two different groups at positions 1 and 4.
        figures:
          - alt: 2-Butanone, CH₃–C(=O)–CH₂–CH₃.
            molecule: |
              CC(=O)CC
    problems:
      - id: rank-signal-counts
        title: Symmetry and the number of signals
        skill: 6
        prompt: |
          Order these isomers of C₈H₁₀ by their number of chemically distinct kinds of hydrogen, **fewest** first.
        figures:
          - alt: J is 1,3-dimethylbenzene, K is ethylbenzene, L is 1,4-dimethylbenzene and M is 1,2-dimethylbenzene.
            molecule: |
              Cc1cccc(C)c1 J
              CCc1ccccc1 K
              Cc1ccc(C)cc1 L
              Cc1ccccc1C M
        order:
          - text: Isomer L
            why: Its methyls are alike and so are all four ring hydrogens, making two kinds.
          - text: Isomer M
            why: It has one kind of methyl and two pairs of ring hydrogens, making three.
          - text: Isomer J
            why: Its mirror plane passes through two different ring hydrogens and pairs the other two, making four with the methyls.
          - text: Isomer K
            why: It has a CH₃, a CH₂ and three kinds of ring hydrogen, making five.
        steps:
          - title: Find the mirror planes that cut across each ring
            text: |
              Treat all six ring bonds as equal. L has two such planes. M has one between its methyls, J has one through C2 and C5, and K has one through the ethyl group.
          - title: Group the hydrogens that reflect onto each other
            text: |
              Each group gives one signal.

              | Isomer | Ring | Side chains | Total |
              |---|---|---|---|
              | L | 1 | 1 | 2 |
              | M | 2 | 1 | 3 |
              | J | 3 | 1 | 4 |
              | K | 3 | 2 | 5 |
          - title: Check that every hydrogen is counted
            text: |
              In J, for example, the groups hold $6 + 1 + 2 + 1 = 10$ hydrogens, as the formula requires.
        takeaway: Among isomers, fewer NMR signals mean more symmetry.
      - id: formula-from-m-plus-one
        title: A formula from two peak heights
        skill: 5
        kind: chain
        variants:
          - {M: 86, a: 40.0, b: 2.2, f: C₅H₁₀O}
          - {M: 108, a: 65.0, b: 5.0, f: C₇H₈O}
          - {M: 100, a: 50.0, b: 3.3, f: C₆H₁₂O}
        let:
          p: 100 * b / a
          c: round(p / 1.1)
        prompt: |
          A compound contains only carbon, hydrogen and one oxygen atom. Its molecular ion at m/z @{M} has a height of @{a}, and the peak at m/z @{M + 1} has a height of @{b}. How many hydrogen atoms does it have?

          Each carbon adds 1.1% of M to the M+1 peak. Use masses of 12 for C, 1 for H and 16 for O.
        number:
          answer: M - 16 - 12 * c
          slips:
            - value: M - 12 * c
              why: That assigns all the remaining mass to hydrogen, but 16 units belong to the oxygen.
            - value: c
              why: That is the number of carbon atoms.
        verify: near(a * 0.011 * (M - 16 - answer) / 12, b, 0.01)
        steps:
          - title: Express the isotope peak as a percent of M
            text: |
              Heights are scaled to the tallest peak in the spectrum, which here is not the molecular ion.
              $$\frac{@{b}}{@{a}} \approx @{fix(p, 1)}\%$$
          - title: Count the carbons
            text: |
              Every carbon is one more chance for the molecule to hold a carbon-13.
              $$\frac{@{fix(p, 1)}}{1.1} = @{c}$$
          - title: Give the leftover mass to hydrogen
            text: |
              Take away the carbons and the oxygen.
              $$@{M} - @{c} \times 12 - 16 = @{M - 16 - 12 * c}$$
              The formula is @{f}.
        takeaway: The M+1 peak counts the carbons, and the mass of M then fixes the rest.
      - id: isotope-cluster
        title: Four formulas with one mass
        skill: 5
        variants:
          - {h: [100, 3.3, 65, 2.1, 10.5], key: cl2, seen: 'There are three peaks two units apart, in a ratio near 9:6:1.', means: 'Three peaks need two atoms with heavy isotopes. For two chlorines, each 3:1, the odds are 3 × 3 for both light, 2 × 3 for one heavy and 1 for both heavy, or 9:6:1.', sum: 3 \times 12 + 6 + 2 \times 35, f: C₃H₆Cl₂}
          - {h: [100, 6.6, 32, 2.1, 0], key: cl, seen: 'The peak at 114 is about a third as tall as that at 112, and there is none at 116.', means: 'A 3:1 pair matches the natural ratio of chlorine-35 to chlorine-37, so there is one chlorine.', sum: 6 \times 12 + 5 + 35, f: C₆H₅Cl}
          - {h: [100, 1.1, 97, 1.1, 0], key: br, seen: 'The peaks at 112 and 114 are almost equally tall, and there is none at 116.', means: 'A 1:1 pair matches the natural ratio of bromine-79 to bromine-81, so there is one bromine. Fluorine adds no extra peak.', sum: 12 + 2 + 79 + 19, f: CH₂BrF}
        prompt: |
          The chart shows the molecular ion of a compound, at m/z 112, and its isotope peaks. Which formula fits?
        figures:
          - alt: The heights at m/z 112, 113, 114, 115 and 116 are @{h}.
            plot: |
              categories "112" "113" "114" "115" "116" title="m/z"
              y 0..120 "Relative height" step=20
              bars @{h[1]} @{h[2]} @{h[3]} @{h[4]} @{h[5]} values
        choice:
          pick: key
          options:
            - id: cl
              text: C₆H₅Cl
              value: '[1, 0]'
              why: One chlorine gives a peak at 114 only a third as tall as M, and this one is much taller.
            - id: cl2
              text: C₃H₆Cl₂
              value: '[2, 0]'
              why: With two chlorines, some molecules would hold two heavy atoms and appear at 116.
            - id: br
              text: CH₂BrF
              value: '[0, 1]'
              why: Bromine's isotopes are about equally common, so 112 and 114 would be nearly the same height.
            - id: none
              text: C₈H₁₆
              value: '[0, 0]'
              why: Two carbon-13 atoms in one molecule are far too rare to give so large a peak at 114.
        verify: abs(100 * (answer[1] * 24.2 / 75.8 + answer[2] * 49.3 / 50.7) - h[3]) < 3
        steps:
          - title: Compare the peaks that lie two units apart
            text: |
              All four formulas have a mass of 112, so only the isotope pattern can decide. @{seen}
          - title: Find the atoms that give that ratio
            text: |
              @{means}
          - title: Confirm the mass with the light isotopes
            text: |
              Use whole-number isotope masses for @{f}, not the averages in the periodic table.
              $$@{sum} = 112$$
        takeaway: Peaks two units apart in ratios of 3:1, 1:1 and 9:6:1 mean one Cl, one Br and two Cl.
      - id: which-ester
        title: Telling isomeric esters apart
        skill: 6
        kind: chain
        variants:
          - {d: [4.1, 2.0, 1.3], n: [2, 3, 3], s: [quartet, singlet, triplet], key: ea, parts: 'A 2H quartet with a 3H triplet is an ethyl group. The 3H singlet is a methyl with no neighboring hydrogens.', ox: 'The signal at δ 4.1 is the quartet, so the ethyl CH₂ is on oxygen.', rest: 'The singlet at δ 2.0 fits a methyl on the C=O. The ester is CH₃C(=O)OCH₂CH₃.'}
          - {d: [3.7, 2.3, 1.1], n: [3, 2, 3], s: [singlet, quartet, triplet], key: mp, parts: 'A 2H quartet with a 3H triplet is an ethyl group. The 3H singlet is a methyl with no neighboring hydrogens.', ox: 'The signal at δ 3.7 is the singlet, so the lone methyl is on oxygen.', rest: 'The quartet at δ 2.3 fits a CH₂ on the C=O. The ester is CH₃CH₂C(=O)OCH₃.'}
          - {d: [8.0, 5.1, 1.3], n: [1, 1, 6], s: [singlet, septet, doublet], key: ipf, parts: 'A 6H doublet with a 1H septet is an isopropyl group. One more hydrogen stands alone.', ox: 'The septet is at δ 5.1, so the isopropyl CH is on oxygen.', rest: 'The singlet at δ 8.0 fits a hydrogen on the ester C=O itself. The ester is HC(=O)OCH(CH₃)₂.'}
        prompt: |
          An ester C₄H₈O₂ has this proton NMR spectrum. Which ester is it?

          | δ (ppm) | Integral | Splitting |
          |---|---|---|
          | @{fix(d[1], 1)} | @{n[1]} H | @{s[1]} |
          | @{fix(d[2], 1)} | @{n[2]} H | @{s[2]} |
          | @{fix(d[3], 1)} | @{n[3]} H | @{s[3]} |
        choice:
          pick: key
          options:
            - id: ea
              text: CH₃C(=O)OCH₂CH₃
              why: Its CH₂ is bonded to oxygen, so it would show a quartet near δ 4.1.
            - id: mp
              text: CH₃CH₂C(=O)OCH₃
              why: Its lone methyl is bonded to oxygen, so it would show a 3H singlet near δ 3.7.
            - id: ipf
              text: HC(=O)OCH(CH₃)₂
              why: Its two methyls are equivalent, so they would give one 6H doublet rather than two signals.
            - id: pf
              text: HC(=O)OCH₂CH₂CH₃
              why: It has four kinds of hydrogen, and the spectrum shows three.
        steps:
          - title: Turn the splitting patterns into fragments
            text: |
              @{parts}
          - title: Find the fragment on the singly bonded oxygen
            text: |
              That oxygen moves the hydrogens on its carbon to between δ 3.3 and 5.1. @{ox}
          - title: Attach what remains to the carbonyl
            text: |
              @{rest}
        takeaway: Splitting identifies the fragments, and shifts show which one is bonded to oxygen.
      - id: aromatic-unknown
        title: A structure from five signals
        skill: 6
        kind: chain
        prompt: |
          Which of these isomers of C₉H₁₀O₂ gives this proton NMR spectrum?

          | δ (ppm) | Integral | Splitting |
          |---|---|---|
          | 9.9 | 1 H | singlet |
          | 7.8 | 2 H | doublet |
          | 7.0 | 2 H | doublet |
          | 4.1 | 2 H | quartet |
          | 1.4 | 3 H | triplet |
        figures:
          - alt: J is ethyl benzoate. K is 4-ethylbenzoic acid. L is 4-ethoxybenzaldehyde. M is 2-ethoxybenzaldehyde.
            molecule: |
              CCOC(=O)c1ccccc1 J
              CCc1ccc(cc1)C(=O)O K
              CCOc1ccc(C=O)cc1 L
              CCOc1ccccc1C=O M
        choice:
          right: Isomer L
          wrong:
            - text: Isomer J
              why: It has an ethyl on oxygen, but also five ring hydrogens and nothing to absorb at δ 9.9.
            - text: Isomer K
              why: Its ethyl is on the ring, so the quartet would be near δ 2.7, and its acid proton would be beyond δ 11.
            - text: Isomer M
              why: It has the right groups, but with them side by side all four ring hydrogens would differ.
        steps:
          - title: Assign the signals outside the benzene region
            text: |
              The singlet at δ 9.9 is an aldehyde hydrogen. The quartet and triplet are an ethyl group, and δ 4.1 puts its CH₂ on oxygen.
          - title: Count the groups on the ring
            text: |
              The ring has $2 + 2 = 4$ hydrogens, so it carries two groups. C₆H₄, CHO and OC₂H₅ add up to C₉H₁₀O₂.
          - title: Use symmetry to place them
            text: |
              Two doublets of 2H each mean two equivalent pairs, each hydrogen with one neighbor. The groups are opposite each other, as in L.
        takeaway: Identify the side groups from their shifts, and place them with the pattern of the ring hydrogens.
