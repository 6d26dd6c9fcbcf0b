skills:
  - Decide where an enolate forms under given conditions
  - Work out the product of an aldol or Claisen condensation
  - Compare the basicity of amines
  - Plan a reductive amination
  - Find the charge on an amino acid or peptide at a given pH
  - Recognize a reducing sugar from its anomeric carbons
lessons:
  - id: enolates-and-condensations
    title: Enolates and Condensations
    cards:
      - title: Two enolates from one ketone
        text: |
          A carbon next to a C=O is an **α carbon**. Base can remove its hydrogen to give an **enolate**, whose charge is shared with oxygen. The enolate attacks electrophiles, such as alkyl halides, through that carbon.

          A slight excess of **LDA**, a strong and bulky base, at −78 °C irreversibly takes the most exposed α hydrogen. This gives the **kinetic** enolate.

          If protons can move back and forth, the **thermodynamic** enolate, with the more substituted C=C, takes over.
        figures:
          - alt: The two enolates of 3-methyl-2-butanone. The kinetic one has C=CH₂, and the thermodynamic one has C=C(CH₃)₂.
            molecule: |
              C=C([O-])C(C)C kinetic
              CC([O-])=C(C)C thermodynamic
      - title: The aldol reaction
        text: |
          In an **aldol addition**, an enolate's α carbon bonds to the carbonyl carbon of an aldehyde or ketone, whose oxygen becomes an OH. Two molecules of ethanal give 3-hydroxybutanal.

          Heating removes water and leaves a C=C between the two carbons that were joined. The whole process is an **aldol condensation**.

          The addition is reversible, so a molecule with two carbonyls closes to a five- or six-membered ring rather than a strained one.
        figures:
          - alt: 3-Hydroxybutanal is the addition product, and 2-butenal is the condensation product.
            molecule: |
              CC(O)CC=O addition
              C/C=C/C=O condensation
      - title: The Claisen condensation
        text: |
          An ester's enolate can attack a second ester. The tetrahedral intermediate expels an alkoxide, so the product is a **β-keto ester**, with one carbon between a ketone and an ester.

          Ethyl acetate and sodium ethoxide give CH₃C(=O)CH₂CO₂C₂H₅. Those steps are slightly uphill. The reaction succeeds because ethoxide then removes the very acidic hydrogen between the two carbonyls, and acid is added at the end to put it back.
    problems:
      - id: deuterium-exchange
        title: Hydrogens that trade places with deuterium
        skill: 1
        variants:
          - {smi: 'CC1CCCCC1=O', name: 2-methylcyclohexanone, al: 3, be: 7, rest: 9, allH: 12, sites: 'One is a ring CH₂, and the other is the CH that carries the methyl.', sum: 2 + 1, no: 'The methyl group is one carbon too far from the C=O.'}
          - {smi: 'CC(=O)CC(C)C', name: 4-methyl-2-pentanone, al: 5, be: 1, rest: 7, allH: 12, sites: 'One is a CH₃, and the other is a CH₂.', sum: 3 + 2, no: 'The isopropyl group is too far from the C=O.'}
          - {smi: 'CC(C)C(=O)C(C)C', name: '2,4-dimethyl-3-pentanone', al: 2, be: 12, rest: 12, allH: 14, sites: 'Each is a CH that carries two methyls.', sum: 1 + 1, no: 'The four methyl groups are one carbon too far from the C=O.'}
        prompt: |
          This ketone is left in a large excess of D₂O containing NaOD until nothing more changes. D is deuterium, a heavy isotope of hydrogen. How many hydrogens in each molecule are replaced by D?
        figures:
          - alt: The skeleton of @{name}.
            molecule: |
              @{smi}
        number:
          answer: al
          slips:
            - value: '1'
              why: That stops after one exchange. The enolate forms again and again, on both sides of the C=O.
            - value: al + be
              why: That includes hydrogens two carbons from the C=O, whose loss would give an anion with no resonance.
        verify: answer + rest == allH
        steps:
          - title: Work out how a deuterium gets in
            text: |
              The base removes a hydrogen to make an enolate, which then takes D from the solvent. This is reversible, so in time every possible enolate forms many times.
          - title: Find the carbons that can form an enolate
            text: |
              Only the two α carbons can share a negative charge with oxygen. @{sites}
          - title: Count their hydrogens
            text: |
              @{no} That leaves $@{sum} = @{al}$ hydrogens to be exchanged.
        takeaway: Under reversible conditions, every α hydrogen of a simple ketone exchanges, and no other does.
      - id: alkylate-an-enolate
        title: Methylating an unsymmetrical ketone
        skill: 1
        kind: chain
        variants:
          - {cond: is added slowly to 1.05 equivalents of LDA at −78 °C, key: six, rev: 'The base is always in excess, so no free ketone lingers to pass protons around. Whichever enolate forms faster is the one that stays.', which: 'Bulky LDA reaches the CH₂ at C6 more easily than the CH at C2, giving the kinetic enolate.', prod: '2,6'}
          - {cond: is stirred for hours at 25 °C with only 0.9 equivalent of LDA, key: two, rev: 'Some ketone is left over. It trades protons with the enolates, so they come to equilibrium.', which: 'The enolate toward C2 has the more substituted C=C, so this thermodynamic enolate builds up.', prod: '2,2'}
        prompt: |
          2-Methylcyclohexanone @{cond}. Then CH₃I is added. What is the major product?
        figures:
          - alt: A six-membered ring with C=O at C1 and a methyl on C2.
            molecule: |
              CC1CCCCC1=O
        choice:
          pick: key
          options:
            - id: six
              text: 2,6-Dimethylcyclohexanone
              why: LDA does attack C6 faster, but leftover ketone lets that enolate turn into the more stable one.
            - id: two
              text: 2,2-Dimethylcyclohexanone
              why: That comes from the more stable enolate, but in the cold with excess base the enolates cannot interconvert.
            - id: three
              text: 2,3-Dimethylcyclohexanone
              why: C3 is not next to the C=O, so its hydrogens are not acidic.
            - id: add
              text: 1,2-Dimethylcyclohexanol
              why: That needs a nucleophilic methyl, as in CH₃MgBr. The methyl of CH₃I is an electrophile.
        steps:
          - title: Ask whether the two enolates can interconvert
            text: |
              @{rev}
          - title: Choose between the α carbons
            text: |
              @{which}
          - title: Add the electrophile
            text: |
              That α carbon displaces iodide by SN2 as the C=O re-forms. The product is @{prod}-dimethylcyclohexanone.
        takeaway: Excess cold LDA traps the less substituted enolate, while any spare ketone lets the more substituted one form.
      - id: aldol-of-one-aldehyde
        title: An aldehyde adds to itself
        skill: 2
        variants:
          - {ald: Propanal, f: CH₃CH₂CH=O, br: methyl, prod: CH₃CH₂CH(OH)CH(CH₃)CH=O, right: 3-Hydroxy-2-methylpentanal, straight: 4-Hydroxyhexanal, dry: 2-Methyl-2-pentenal, keto: 2-Methyl-3-oxopentanal}
          - {ald: Butanal, f: CH₃CH₂CH₂CH=O, br: ethyl, prod: CH₃CH₂CH₂CH(OH)CH(C₂H₅)CH=O, right: 2-Ethyl-3-hydroxyhexanal, straight: 5-Hydroxyoctanal, dry: 2-Ethyl-2-hexenal, keto: 2-Ethyl-3-oxohexanal}
        prompt: |
          @{ald}, @{f}, is treated with cold, dilute NaOH. The product has exactly twice the molar mass of the aldehyde. What is it?
        choice:
          right: '@{right}'
          wrong:
            - text: '@{straight}'
              why: That attacks with the CH₃ at the end of the chain. Only the carbon next to the C=O forms an enolate.
            - text: '@{dry}'
              why: That forms on heating, by loss of water, so its mass is 18 short of double.
            - text: '@{keto}'
              why: A new ketone is the pattern of a Claisen condensation. An aldehyde has no group to expel.
        steps:
          - title: Find the nucleophilic carbon
            text: |
              Hydroxide removes a hydrogen from C2, the α carbon, of one molecule.
          - title: Bond it to a second molecule
            text: |
              C2 attacks the other aldehyde's carbonyl carbon, and water protonates the new alkoxide. No atoms are lost, which fits the doubled mass. The product is @{prod}.
          - title: Name the chain from the surviving aldehyde
            text: |
              The OH is on C3. The rest of the attacking molecule hangs from C2 as the @{br} branch. @{right} is the name.
        takeaway: An aldol product has its OH two carbons from the C=O, and any tail of the enolate becomes a branch.
      - id: order-claisen
        title: The steps of a Claisen condensation
        skill: 2
        prompt: |
          Ethyl propanoate is converted to a β-keto ester with a full equivalent of sodium ethoxide, and the neutral product is isolated. Order the steps.
        order:
          - text: Ethoxide takes a proton from a CH₂
            why: The ester is not a carbon nucleophile until it becomes an enolate.
          - text: A new C–C bond forms
            why: The enolate attacks the carbonyl of an ester that still has its proton.
          - text: Ethoxide is expelled
            why: It leaves from the tetrahedral intermediate made by that attack.
          - text: Ethoxide takes a proton from a CH
            why: This hydrogen lies between two carbonyls only after the ketone's C=O has formed.
          - text: Added acid protonates an enolate
            why: Acid would destroy the base, so it goes in only when the product has built up as its anion.
        steps:
          - title: Make the nucleophile
            text: |
              Ethoxide removes an α hydrogen from CH₃CH₂CO₂C₂H₅. With a $\text{p}K_a$ near 25 against ethanol's 16, only a trace of enolate forms, among plenty of ester.
          - title: Carry out an acyl substitution
            text: |
              The enolate adds to a second ester, and the intermediate expels ethoxide to give the keto ester.
            figures:
              - alt: CH₃CH₂C(=O)–CH(CH₃)–CO₂CH₂CH₃.
                molecule: |
                  CCC(=O)C(C)C(=O)OCC
          - title: Find what pulls the equilibrium over
            text: |
              The product's central CH is a stronger acid than ethanol, so ethoxide deprotonates it almost completely. It stays as that anion until the acid workup.
        takeaway: A Claisen condensation is driven by deprotonating its product, so it uses up its base.
      - id: ring-closing-aldol
        title: A diketone closes a ring
        skill: 2
        kind: chain
        prompt: |
          2,6-Heptanedione, CH₃CO(CH₂)₃COCH₃, is heated with aqueous NaOH. Which is the major product?
        figures:
          - alt: J is 1-acetyl-2-methylcyclobutene. K is 2-methyl-2-cyclohexenone. L is 1-acetylcyclopentene. M is 3-methyl-2-cyclohexenone.
            molecule: |
              CC(=O)C1=C(C)CC1 J
              CC1=CCCCC1=O K
              CC(=O)C1=CCCC1 L
              CC1=CC(=O)CCC1 M
        choice:
          right: Product M
          wrong:
            - text: Product J
              why: The enolate at C3 does form, but its four-membered ring is strained and reopens.
            - text: Product K
              why: The ring size is right, but the methyl stays on the carbon that was attacked, two carbons from the C=O.
            - text: Product L
              why: That would need C3 to attack C7, which is a methyl group and not a carbonyl carbon.
        steps:
          - title: List the enolates that could attack the far carbonyl
            text: |
              The molecule is symmetric, so take the C=O at C6 as the target. The other ketone can form an enolate at C1 or at C3.
          - title: Count the atoms in each possible ring
            text: |
              Joining C3 to C6 makes a ring of four, and joining C1 to C6 makes a ring of six. The addition is reversible, so the unstrained ring wins.
          - title: Remove water and place the groups
            text: |
              C6 loses its OH and C1 loses a hydrogen, giving a C1=C6 double bond next to the C=O. C7 remains as a methyl on C6, as in M.
        takeaway: Number the chain before closing an aldol ring, and pick the enolate that makes five or six atoms.
  - id: amines
    title: Amines
    cards:
      - title: Basicity is an available lone pair
        text: |
          A stronger base has a conjugate acid with a **higher** $\text{p}K_a$. For simple alkylamines, that is 10 to 11. Three things lower it.

          **Resonance** spreads the lone pair into a benzene ring or, much more, into a C=O. A pair that is part of an aromatic sextet is hardly basic at all.

          **Induction** by nearby electronegative atoms pulls on the pair.

          **More s character** holds it closer, so an sp² nitrogen is usually less basic than an sp³ one.
      - title: Look at the cation too
        text: |
          Resonance weakens a base when protonation **destroys** it, and strengthens a base when protonation **improves** it. So draw the cation from each possible site, and see whether its charge can spread.

          Guanidine is protonated on its doubly bonded nitrogen, because all three nitrogens can then share the charge equally. Its conjugate acid has a $\text{p}K_a$ of 13.6, which makes it far more basic than an ordinary amine.
        figures:
          - alt: Guanidine has a carbon with two NH₂ groups and a double bond to NH. In its cation, that NH has become a positive NH₂.
            molecule: |
              NC(N)=N guanidine
              NC(N)=[NH2+] its cation
      - title: Reductive amination
        text: |
          An aldehyde or ketone condenses with ammonia or an amine to give a C=N, which **NaBH₃CN** reduces in the same flask. The carbonyl carbon trades its oxygen for one bond to N and **one new hydrogen**.

          Acetone and methylamine give (CH₃)₂CH–NHCH₃. A secondary amine works too, and gives a tertiary one.

          To plan, cut a C–N bond and turn that carbon into a C=O. It has to be an sp³ carbon with at least one hydrogen.
    problems:
      - id: four-nitrogen-rings
        title: Four rings that contain nitrogen
        skill: 3
        prompt: |
          Match each base to the $\text{p}K_a$ of its conjugate acid.
        figures:
          - alt: Pyridine is an aromatic six-membered ring with one N. Piperidine is a saturated six-membered ring with NH. Pyrrole is an aromatic five-membered ring with NH. Morpholine is piperidine with O opposite the NH.
            molecule: |
              c1ccncc1 pyridine
              C1CCNCC1 piperidine
              c1cc[nH]c1 pyrrole
              C1COCCN1 morpholine
        match:
          - left: Piperidine
            right: About 11
            why: Its lone pair is in an sp³ orbital, with nothing drawing it away.
          - left: Morpholine
            right: About 8
            why: Its nitrogen is sp³ too, but the oxygen pulls on it through the σ bonds.
          - left: Pyridine
            right: About 5
            why: Its pair is outside the π system but held in a tighter sp² orbital.
          - left: Pyrrole
            right: About −4
            why: Its pair is part of the aromatic sextet, which protonation destroys.
        steps:
          - title: Locate each lone pair
            text: |
              It is in an sp³ orbital in the two saturated rings, in an sp² orbital in pyridine, and in the π system in pyrrole.
          - title: Compare the two aromatic rings
            text: |
              Pyridine stays aromatic when protonated, so it is a modest base, at about 5. Pyrrole cannot, so it is by far the weakest, at about −4.
          - title: Compare the two saturated rings
            text: |
              These are the strongest. Morpholine's oxygen withdraws electrons and destabilizes the cation, lowering the value from about 11 to about 8.
        takeaway: Find which orbital holds a nitrogen's lone pair before judging its basicity.
      - id: amination-partners
        title: Choosing the halves of an amine
        skill: 4
        variants:
          - {smi: 'CC(C)Nc1ccccc1', grp: CH(CH₃)₂, good: acetone, iso: propanal, isogrp: an unbranched propyl group, amine: isopropylamine, alc: 2-propanol}
          - {smi: 'CCCCNc1ccccc1', grp: CH₂CH₂CH₂CH₃, good: butanal, iso: 2-butanone, isogrp: a branched butyl group, amine: butylamine, alc: 1-butanol}
        prompt: |
          Which pair gives this amine on treatment with NaBH₃CN and mild acid? Aniline is C₆H₅NH₂.
        figures:
          - alt: An NH joins a benzene ring to @{grp}.
            molecule: |
              @{smi}
        choice:
          right: Aniline and @{good}
          wrong:
            - text: Aniline and @{iso}
              why: Nitrogen bonds to the carbonyl carbon, so this would attach @{isogrp}.
            - text: Benzaldehyde and @{amine}
              why: Benzaldehyde's carbonyl carbon would remain as a CH₂ between the ring and the nitrogen.
            - text: Aniline and @{alc}
              why: An alcohol cannot form a C=N, so there would be nothing to reduce.
        steps:
          - title: Examine the two carbons bonded to nitrogen
            text: |
              One is in the benzene ring and has no hydrogen, so it cannot have been a C=O. That bond must come ready-made, in aniline.
          - title: Turn the other carbon back into a carbonyl
            text: |
              In N–@{grp}, replace the bond to nitrogen and one hydrogen on that carbon with =O. That gives @{good}.
          - title: Run the reaction forward
            text: |
              Aniline and @{good} lose water to form an imine. Hydride adds to its carbon, giving C₆H₅NH–@{grp}.
        takeaway: In a reductive amination, nitrogen ends up on exactly the carbon that held the oxygen.
      - id: rank-anilines
        title: Substituents and the basicity of aniline
        skill: 3
        kind: chain
        prompt: |
          Aniline is C₆H₅NH₂. Order these amines from the **strongest** base to the **weakest**.
        order:
          - text: Cyclohexylamine
            why: With no π system next to it, its lone pair stays on nitrogen.
          - text: 4-Methoxyaniline
            why: The ring takes a share of the pair, though less when methoxy is also feeding it.
          - text: Aniline
            why: Its lone pair spreads into the ring with no donor to oppose it.
          - text: 3-Nitroaniline
            why: A meta nitro group withdraws electrons, mainly by induction.
          - text: 4-Nitroaniline
            why: A para nitro group also accepts the lone pair directly, by resonance.
        steps:
          - title: Separate the localized lone pair from the shared ones
            text: |
              Each aniline loses resonance with its ring when it is protonated. Cyclohexylamine has none to lose, so it is much the strongest.
          - title: Sort the substituents into donors and withdrawers
            text: |
              A para methoxy pushes electrons toward the nitrogen and raises the basicity a little. A nitro group pulls them away and lowers it.
          - title: See which nitro group the lone pair can reach
            text: |
              Resonance carries the pair to the ortho and para carbons, so only the 4-nitro group can take it onto oxygen. In order, the conjugate acids have $\text{p}K_a$ values of 10.6, 5.3, 4.6, 2.5 and 1.0.
        takeaway: A nitro group weakens an aniline most from a position where resonance links the two.
      - id: amine-out-of-reach
        title: An amine that needs another method
        skill: 4
        kind: chain
        prompt: |
          Which of these amines **cannot** be the product of a reductive amination, whatever carbonyl compound and nitrogen source are used?
        figures:
          - alt: J is (CH₃)₃C–NH–CH₃. K is (CH₃)₃C–NH–C₆H₅. L is (CH₃)₃C–CH₂–NH₂. M is C₆H₅–N(CH₃)₂.
            molecule: |
              CNC(C)(C)C J
              CC(C)(C)Nc1ccccc1 K
              NCC(C)(C)C L
              CN(C)c1ccccc1 M
        choice:
          right: Amine K
          wrong:
            - text: Amine J
              why: Its tert-butyl group can come with the amine, and formaldehyde then supplies the methyl.
            - text: Amine L
              why: Its crowding would block an SN2 route, but (CH₃)₃CCH=O condenses with ammonia.
            - text: Amine M
              why: A tertiary amine can form through an iminium ion, here from C₆H₅NHCH₃ and formaldehyde.
        steps:
          - title: Find the mark that the reaction leaves
            text: |
              Hydride adds to the carbon of the C=N. So the product must have at least one carbon on nitrogen that is sp³ and carries a hydrogen.
          - title: Search each amine for such a carbon
            text: |
              J and M have N–CH₃, which can come from formaldehyde. L has N–CH₂, which can come from an aldehyde.
          - title: Check both sides of the remaining amine
            text: |
              In K, the tert-butyl carbon and the ring carbon each have three bonds to other carbons. Neither has room for a C=O.
        takeaway: Reductive amination can make a C–N bond only at a carbon that ends up with a hydrogen.
      - id: where-dmap-protonates
        title: A base with two nitrogens
        skill: 3
        kind: chain
        prompt: |
          This compound is about 30,000 times as basic as pyridine. Where is it protonated, and why is it so basic?
        figures:
          - alt: A pyridine ring with N(CH₃)₂ on the carbon opposite the ring nitrogen.
            molecule: |
              CN(C)c1ccncc1
        choice:
          right: On the ring N, as both nitrogens share the charge
          wrong:
            - text: On the ring N, as the other N withdraws by induction
              why: The site is right, but withdrawing electrons would make it a weaker base than pyridine.
            - text: On the N(CH₃)₂, as its methyl groups donate electrons
              why: That treats it as an alkylamine, but its lone pair is spread into an electron-poor ring.
            - text: On the N(CH₃)₂, as the ring then shares the charge
              why: A nitrogen with four σ bonds has no p orbital, so its charge cannot spread by resonance.
        steps:
          - title: Find which lone pair is tied up in resonance
            text: |
              The N(CH₃)₂ pair overlaps with the ring, as in aniline. The ring nitrogen's pair points outward in an sp² orbital and is free.
          - title: Draw the cation from each site
            text: |
              Protonating N(CH₃)₂ ends its resonance and fixes the charge on one atom. After protonating the ring, the N(CH₃)₂ pair can flow in and take over the charge.
            figures:
              - alt: Two resonance structures of the cation. One has a positive ring NH. The other has a neutral ring NH and a positive, doubly bonded N(CH₃)₂.
                molecule: |
                  CN(C)c1cc[nH+]cc1
                  C[N+](C)=C1C=CNC=C1
          - title: Compare with pyridine
            text: |
              Pyridine's cation has no second nitrogen to share its charge. The extra structure, with full octets, raises the $\text{p}K_a$ from 5.2 to about 9.7.
        takeaway: A base is protonated at the site that gives the most delocalized cation.
  - id: amino-acids-and-sugars
    title: Amino Acids and Sugars
    cards:
      - title: Each group follows its own pKa
        text: |
          A group mostly **keeps** its proton when the pH is below its $\text{p}K_a$, and loses it above. A carboxyl group, an SH or a phenol's OH goes from 0 to −1, and a basic nitrogen from +1 to 0.

          At pH 7, alanine (2.3 and 9.7) has CO₂⁻ and NH₃⁺, for a net charge of zero. Near a $\text{p}K_a$, both forms matter.
          $$\frac{\text{base}}{\text{acid}} = 10^{\text{pH} - \text{p}K_a}$$
          In a **peptide**, amino acids are joined by neutral amide bonds. Only the two ends and the side chains can ionize.
      - title: The isoelectric point
        text: |
          The **isoelectric point**, pI, is the pH at which the average charge is zero.

          Start with the fully protonated form, and remove protons in order of $\text{p}K_a$ until the net charge is zero. The pI is the mean of the two values on either side of that neutral form.

          Alanine goes from +1 to 0 at pH 2.3, and from 0 to −1 at pH 9.7.
          $$\text{pI} = \frac{2.3 + 9.7}{2} = 6.0$$
      - title: Reducing sugars
        text: |
          In a sugar's ring, the **anomeric carbon** is the one bonded to two oxygens. It is C1 in glucose and galactose, and C2 in fructose.

          If one of those oxygens is an OH, the carbon is a **hemiacetal**. The ring can open to a carbonyl form that reduces Ag⁺ (Tollens' test), so this is a **reducing sugar**.

          If that OH has become OR, the carbon is an **acetal**, or glycoside. It stays shut in the basic test solution, though aqueous acid hydrolyzes it.
        figures:
          - alt: The ring form of glucose, without stereochemistry. One carbon is bonded both to the ring oxygen and to an OH.
            molecule: |
              OCC1OC(O)C(O)C(O)C1O a reducing sugar
    problems:
      - id: which-methyl-sugar
        title: Three methylated sugars
        skill: 6
        prompt: |
          Each of these sugars has one methyl group on an oxygen. Stereochemistry is not shown. Which of them give a positive Tollens' test?
        figures:
          - alt: Three six-membered rings, each with one ring oxygen, a CH₂ on one side of it and C1 on the other. C1 to C4 each carry an oxygen. The OCH₃ is on C3 in J, on C1 in K and on C4 in L, and the rest are OH.
            molecule: |
              COC1C(O)COC(O)C1O J
              COC1OCC(O)C(O)C1O K
              COC1COC(O)C(O)C1O L
        choice:
          right: J and L only
          wrong:
            - text: K only
              why: That is reversed. K is the one whose methyl group locks the ring shut.
            - text: L only
              why: The OCH₃ in J is an ordinary ether on C3. Its anomeric carbon still has an OH, so its ring can open too.
            - text: All three
              why: Ordinary OH groups do not respond to the test. K has three of them, but none on its anomeric carbon.
        steps:
          - title: Find the anomeric carbon in each ring
            text: |
              Start at the ring oxygen. One neighbor is a CH₂, and the other carries a second oxygen. That one is anomeric.
          - title: See what its outside oxygen carries
            text: |
              In J and L it is an OH, so they are hemiacetals with an ordinary ether elsewhere. In K it is the OCH₃, so K is an acetal.
          - title: Decide which rings can open
            text: |
              J and L open to aldehydes, which reduce Ag⁺. An acetal is stable in base, so K does not.
        takeaway: Only the group on the anomeric carbon decides whether a sugar is reducing.
      - id: main-form-at-ph
        title: An amino acid's charge at one pH
        skill: 5
        variants:
          - {name: lysine, smi: 'NCCCCC(N)C(=O)O', side: (CH₂)₄NH₂, pc: 2.2, pn: 9.0, ps: 10.5, top: 2, pH: 6.0, qc: -1, qn: 1, qs: 1, key: p1}
          - {name: aspartic acid, smi: 'OC(=O)CC(N)C(=O)O', side: CH₂CO₂H, pc: 1.9, pn: 9.6, ps: 3.7, top: 1, pH: 7.0, qc: -1, qn: 1, qs: -1, key: m1}
          - {name: cysteine, smi: 'SCC(N)C(=O)O', side: CH₂SH, pc: 2.0, pn: 10.3, ps: 8.2, top: 1, pH: 12.0, qc: -1, qn: 0, qs: -1, key: m2}
          - {name: tyrosine, smi: 'Oc1ccc(CC(N)C(=O)O)cc1', side: CH₂C₆H₄OH, pc: 2.2, pn: 9.1, ps: 10.1, top: 1, pH: 6.0, qc: -1, qn: 1, qs: 0, key: z}
        prompt: |
          The amino acid @{name} is drawn without charges. Its $\text{p}K_a$ values are @{pc} for the α-carboxyl group, @{pn} for the protonated α-amino group and @{ps} for the side chain. What is the net charge of its main form at pH @{pH}?
        figures:
          - alt: A CH carries NH₂, CO₂H and the side chain @{side}.
            molecule: |
              @{smi}
        choice:
          pick: key
          shuffle: false
          options:
            - id: m2
              text: '−2'
              value: '-2'
              why: That needs the α-amino group to have lost its proton, but the pH is below @{pn}.
            - id: m1
              text: '−1'
              value: '-1'
              why: '@{key == "m2" ? "That misses one lost proton. The pH is above all three values, and the sulfur is negative too." : "That counts the carboxylate but leaves nitrogen neutral, as drawn. At this pH it is protonated."}'
            - id: z
              text: '0'
              value: '0'
              why: That assumes just one CO₂⁻ and one NH₃⁺, but at this pH the side chain is charged.
            - id: p1
              text: '+1'
              value: '1'
              why: That would need a positive side chain. This one is neutral with its proton and negative without it.
        verify: answer == round(top - 1 / (1 + 10^(pc - pH)) - 1 / (1 + 10^(pn - pH)) - 1 / (1 + 10^(ps - pH)))
        steps:
          - title: Compare the pH with the values for the two α groups
            text: |
              The pH is above @{pc}, so the carboxyl group is CO₂⁻. It is @{qn == 1 ? "below" : "above"} @{pn}, so the amino group is @{qn == 1 ? "NH₃⁺" : "neutral NH₂"}.
          - title: Do the same for the side chain
            text: |
              The pH is @{pH < ps ? "below" : "above"} @{ps}, so the side chain @{pH < ps ? "holds" : "has lost"} its proton. For this kind of group, that means @{qs == 1 ? "a positive charge" : qs == 0 ? "no charge" : "a negative charge"}.
          - title: Add the three charges
            text: |
              Take the carboxyl group, the amino group and the side chain in turn.
              $$@{qc} + @{qn} + @{par(qs)} = @{qc + qn + qs}$$
        takeaway: The pKa says whether a group holds its proton, and the kind of group says what charge that gives.
      - id: disaccharide-linkage
        title: Locating the link in a disaccharide
        skill: 6
        kind: chain
        prompt: |
          A disaccharide gives a negative Tollens' test. After it is warmed with aqueous acid, it has split into glucose and fructose, and the test is positive. Which two carbons did the bridging oxygen join?
        choice:
          right: Glucose C1 and fructose C2
          wrong:
            - text: Glucose C1 and fructose C1
              why: Fructose is a ketose, so its anomeric carbon is C2. This link would leave it free to open.
            - text: Glucose C4 and fructose C2
              why: That locks the fructose ring, but glucose would keep its hemiacetal at C1.
            - text: Glucose C6 and fructose C6
              why: That is an ordinary ether, which would leave both rings free to open and would resist hydrolysis.
        steps:
          - title: Say what the negative test rules out
            text: |
              One hemiacetal anywhere in the molecule would be enough to reduce Ag⁺. So both anomeric carbons must be acetals.
          - title: Work out how one link can block both
            text: |
              There is just one bridging oxygen, so it must be bonded to the anomeric carbon of each sugar.
          - title: Identify those carbons
            text: |
              The anomeric carbon is the carbonyl carbon of the open chain. That is C1 in the aldehyde glucose and C2 in the ketone fructose. Table sugar, sucrose, is linked in this way.
        takeaway: A disaccharide is nonreducing only when its link joins both anomeric carbons.
      - id: dipeptide-isoelectric-point
        title: The isoelectric point of a small peptide
        skill: 5
        kind: chain
        variants:
          - {pep: Ala–Lys–Glu, g1: Lys side NH₃⁺, k1: 10.5, g2: Glu side CO₂H, k2: 4.4, kc: 3.2, kn: 8.0, top: 2, lo: 4.4, hi: 8.0, off: 3.8}
          - {pep: Gly–Asp–Glu, g1: Asp side CO₂H, k1: 3.9, g2: Glu side CO₂H, k2: 4.7, kc: 3.1, kn: 8.1, top: 1, lo: 3.1, hi: 3.9, off: 4.3}
          - {pep: Gly–Lys–Arg, g1: Lys side NH₃⁺, k1: 10.5, g2: Arg side =NH₂⁺, k2: 12.5, kc: 3.0, kn: 7.9, top: 3, lo: 10.5, hi: 12.5, off: 9.2}
        prompt: |
          Estimate the isoelectric point of the tripeptide @{pep}. Its four ionizable groups are listed in their protonated forms.

          | Group | $\text{p}K_a$ |
          |---|---|
          | End NH₃⁺ | @{kn} |
          | @{g1} | @{k1} |
          | @{g2} | @{k2} |
          | End CO₂H | @{kc} |
        number:
          answer: (lo + hi) / 2
          decimals: 1
          slips:
            - value: (kc + kn + k1 + k2) / 4
              why: That averages all four values. Only the two on either side of the neutral form matter.
            - value: (kc + kn) / 2
              why: That uses the two ends alone, as if the side chains carried no charge.
            - value: off
              why: That averages a neighboring pair of values, between which the peptide still has one unit of net charge.
        verify: 'abs(answer - root(f(p) = top - 1 / (1 + 10^(kc - p)) - 1 / (1 + 10^(kn - p)) - 1 / (1 + 10^(k1 - p)) - 1 / (1 + 10^(k2 - p)), 0, 14)) < 0.09'
        steps:
          - title: Find the charge in very strong acid
            text: |
              With every proton in place, each carboxyl group is neutral and each nitrogen group in the table is positive. The net charge is +@{top}.
          - title: Remove protons until the charge is zero
            text: |
              They leave in order of $\text{p}K_a$, and it takes @{plural(top, "proton")}. The neutral form appears at pH @{lo}, and loses its next proton at pH @{hi}.
          - title: Find the middle of that range
            text: |
              Halfway between, the +1 and −1 forms are equally common and cancel.
              $$\text{pI} = \frac{@{lo} + @{hi}}{2} = @{fix((lo + hi) / 2, 1)}$$
        takeaway: Find the neutral form, and average the pKa that makes it with the pKa that removes it.
      - id: average-charge-of-histidine
        title: A charge that is not a whole number
        skill: 5
        kind: chain
        variants:
          - {pH: 6.5}
          - {pH: 5.4}
          - {pH: 6.8}
        let:
          r: 10^(pH - 6)
        prompt: |
          Histidine has $\text{p}K_a$ values of 1.8 for its carboxyl group, 6.0 for its protonated, positive ring and 9.2 for its protonated amino group. What is the **average** net charge of its molecules at pH @{pH}?
        figures:
          - alt: Fully protonated histidine, with CO₂H, NH₃⁺ and a positive five-membered ring that has two NH groups.
            molecule: |
              OC(=O)C([NH3+])Cc1c[nH]c[nH+]1 in strong acid
        number:
          answer: 1 / (1 + r)
          decimals: 2
          slips:
            - value: r / (1 + r)
              why: That is the fraction of rings that have lost their proton, and those are the uncharged ones.
            - value: 1 + 1 / (1 + r)
              why: That adds the two nitrogen groups but leaves out the negative carboxylate.
            - value: -r / (1 + r)
              why: That treats the ring like a carboxyl group. It goes from +1 to 0, not from 0 to −1.
        verify: 'h = 10^(-pH); w = [h^3, h^2 * 10^(-1.8), h * 10^(-7.8), 10^(-17)]; abs(answer - (w * [2, 1, 0, -1]) / sum(w)) < 0.005'
        steps:
          - title: Settle the groups whose pKa is far from the pH
            text: |
              Over 99% of the carboxyl groups are CO₂⁻, and over 99% of the amino groups are NH₃⁺. They cancel, which leaves only the ring.
          - title: Find the ratio of the ring's two forms
            text: |
              The pH is within one unit of 6.0, so both are present.
              $$\frac{\text{neutral}}{\text{positive}} = 10^{@{pH} - 6.0} \approx @{sig(r, 3)}$$
          - title: Turn the ratio into an average
            text: |
              For each molecule with a net charge of +1, there are @{sig(r, 3)} with none.
              $$\frac{1}{1 + @{sig(r, 3)}} \approx @{fix(1 / (1 + r), 2)}$$
        takeaway: Near its pKa, a group contributes its charge times the fraction that is in the charged form.
