skills:
  - Tell the kinetic product of a diene addition from the thermodynamic one
  - Predict the outcome of a Diels-Alder reaction
  - Decide whether a ring is aromatic, antiaromatic or neither
  - Follow the steps of an electrophilic aromatic substitution
  - Predict where and how fast a substituted benzene reacts
  - Order the reactions that make a disubstituted benzene
lessons:
  - id: conjugated-dienes
    title: Conjugated Dienes
    cards:
      - title: One cation, two products
        text: |
          A **conjugated** diene has the pattern C=C–C=C. HBr protonates an end carbon to give an allylic cation, and bromide can bond at either of its positive carbons.

          In the cold, addition is irreversible and the faster route wins. This **kinetic** product is usually from **1,2-addition**, with H and Br on neighboring carbons.

          When warm, the products re-ionize and the more stable one builds up. This **thermodynamic** product usually has the more substituted C=C. For 1,3-butadiene, it comes from **1,4-addition**.
        figures:
          - alt: 3-Bromo-1-butene is the 1,2 product, and 1-bromo-2-butene is the 1,4 product.
            molecule: |
              CC(Br)C=C 1,2 product
              C/C=C/CBr 1,4 product
      - title: Which energy gap counts
        text: |
          A free energy gap $\Delta G$ favors the lower option by the ratio
          $$e^{\Delta G/RT}$$
          Under kinetic control, use the gap between the two **transition states**, the peaks on an energy diagram. Under thermodynamic control, use the gap between the two **products**.

          At 298 K, $RT$ is 2.48 kJ/mol. A gap of 5.7 kJ/mol then gives a ratio of 10 to 1, so the favored product is 91% of the mixture.
      - title: The Diels–Alder reaction
        text: |
          The two ends of a diene bond to an alkene, the **dienophile**, in one step. The product is a cyclohexene, with its C=C between the diene's middle carbons.

          The diene must curl into the **s-cis** shape, with both double bonds on one side of its single bond, unlike the zigzag drawn here. Groups that are cis or trans on the dienophile stay that way.

          An electron-rich diene and an electron-poor dienophile react best. When both are unsymmetrical, the diene's most negative end bonds to the dienophile's most positive carbon.
        figures:
          - alt: 1,3-Butadiene and propenenitrile give a cyclohexene with a nitrile group on C4.
            molecule: |
              C=CC=C diene
              C=CC#N dienophile
              N#CC1CC=CCC1 product
    problems:
      - id: hbr-and-temperature
        title: HBr and a branched diene
        skill: 1
        variants:
          - {cond: 'at −80 °C, and the product is analyzed while still cold', key: a, ctl: 'At −80 °C the C–Br bond does not break again, so the faster reaction decides.', end: 'Bromide is released next to C2, which also carries more of the charge. The 1,2 product, 3-bromo-2,3-dimethyl-1-butene, forms faster.'}
          - {cond: 'at 40 °C, and the mixture is left to reach equilibrium', key: b, ctl: 'At 40 °C both allylic bromides can ionize again, so their stabilities decide.', end: 'The 1,4 product has four carbon groups on its C=C, against two for the 1,2 product. So 1-bromo-2,3-dimethyl-2-butene builds up.'}
        prompt: |
          This diene reacts with one equivalent of HBr @{cond}. What is the expected major product?
        figures:
          - alt: 2,3-Dimethyl-1,3-butadiene, CH₂=C(CH₃)–C(CH₃)=CH₂.
            molecule: |
              C=C(C)C(C)=C
        choice:
          pick: key
          options:
            - id: a
              text: (CH₃)₂CBr–C(CH₃)=CH₂
              why: This forms faster, but at equilibrium it gives way to the isomer with the more substituted double bond.
            - id: b
              text: (CH₃)₂C=C(CH₃)–CH₂Br
              why: This is the more stable product, but stability decides only when the addition can reverse.
            - id: c
              text: BrCH₂–CH(CH₃)–C(CH₃)=CH₂
              why: That needs the proton to add to an inner carbon, giving a primary cation with no resonance.
            - id: d
              text: (CH₃)₂CBr–CBr(CH₃)₂
              why: That takes two equivalents of HBr. The diene reacts faster than the simple alkene that it becomes.
        steps:
          - title: Add the proton so as to make the best cation
            text: |
              Protonating C1 gives (CH₃)₂C⁺–C(CH₃)=CH₂. It is allylic, so C2 shares its charge with C4, and bromide could bond at either.
          - title: Ask whether the addition can reverse
            text: |
              @{ctl}
          - title: Compare the two possible bromides
            text: |
              @{end}
        takeaway: Cold conditions keep the product that forms fastest, and equilibrium gives the most stable one.
      - id: rank-diene-reactivity
        title: Four dienes and their shapes
        skill: 2
        prompt: |
          Order these conjugated dienes from the **most** reactive in a Diels–Alder reaction to the **least**.
        figures:
          - alt: J is 1,3-butadiene. K is 3-methylenecyclohexene, with one double bond in the ring and one pointing out of it. L is 1,3-cyclopentadiene. M is (Z)-1,3-pentadiene.
            molecule: |
              C=CC=C J
              C=C1CCCC=C1 K
              C1=CCC=C1 L
              C=C/C=C\C M
        order:
          - text: Diene L
            why: Its ring holds it in the s-cis shape all the time.
          - text: Diene J
            why: It prefers to be stretched out, but can rotate into the s-cis shape at a small cost.
          - text: Diene M
            why: In its s-cis shape, the methyl points inward and bumps the far end of the diene.
          - text: Diene K
            why: Its ring locks the double bonds on opposite sides, so it cannot react as a diene at all.
        steps:
          - title: Recall the shape that the reaction demands
            text: |
              Both ends of the diene must reach the dienophile at once. Only the s-cis shape brings them close enough.
          - title: Examine the dienes that cannot rotate
            text: |
              In K and L, the central single bond is part of a ring. L is fixed s-cis and is the fastest. K is fixed with its ends far apart and is unreactive.
          - title: Rotate the open chains
            text: |
              When J curls up, only two hydrogens point inward. In M, the Z geometry puts a methyl in one of those places, so far fewer of its molecules are s-cis.
        takeaway: A diene reacts faster the more easily it adopts the s-cis shape.
      - id: dienophile-geometry
        title: The dienophile's geometry in the product
        skill: 2
        kind: chain
        variants:
          - {smi: 'N#C/C=C/C#N', g: trans, key: rac, sym: 'The trans product has no mirror plane. The diene adds to either face of the dienophile equally, giving both enantiomers.'}
          - {smi: 'N#C/C=C\C#N', g: cis, key: meso, sym: 'A mirror plane runs between the two CN groups and through the middle of the C=C. The product is a single meso compound.'}
        prompt: |
          1,3-Butadiene is heated with this dienophile. Which form of the cyclohexene with two CN groups is produced?
        figures:
          - alt: NC–CH=CH–CN, with the two nitrile groups @{g}.
            molecule: |
              @{smi}
        choice:
          pick: key
          options:
            - id: meso
              text: The cis isomer, which is achiral
              why: Both new bonds form on one face, but that does not bring the CN groups together. They were trans and stay trans.
            - id: rac
              text: The trans isomer, as a racemic mixture
              why: That would need the dienophile's central bond to rotate, and a one-step reaction gives it no chance.
            - id: one
              text: The trans isomer, as one enantiomer
              why: Two achiral reactants cannot give an excess of one enantiomer.
            - id: mix
              text: The cis and trans isomers, about equally
              why: A mixture would point to an intermediate with only one new bond, but the two bonds form together.
        steps:
          - title: Build the ring
            text: |
              C1 and C4 of the diene bond to the two alkene carbons. The CN groups end up on neighboring ring carbons, across from the new C=C.
          - title: Carry over the dienophile's geometry
            text: |
              The nitriles start out @{g}. Both bonds form at once on one face of the alkene, so they are @{g} on the ring too.
          - title: Test the product for chirality
            text: |
              @{sym}
        takeaway: A Diels–Alder reaction copies the dienophile's cis or trans geometry into the ring.
      - id: share-from-energy-diagram
        title: A product ratio from an energy diagram
        skill: 1
        kind: chain
        variants:
          - {ta: 12, tb: 15, pa: -30, pb: -35, RT: 1.60, T: 193, rev: 0, cond: neither product can return to the cation}
          - {ta: 12, tb: 14, pa: -28, pb: -33, RT: 2.60, T: 313, rev: 1, cond: both products return to the cation many times}
          - {ta: 14, tb: 16, pa: -26, pb: -32, RT: 1.77, T: 213, rev: 0, cond: neither product can return to the cation}
        let:
          gap: 'rev == 1 ? pa - pb : tb - ta'
          K: exp(gap / RT)
          share: 'rev == 1 ? 100 / (1 + K) : 100 * K / (1 + K)'
        prompt: |
          An allylic cation can give a 1,2 or a 1,4 product, with the free energies shown. At @{T} K, @{cond} during the experiment. What percent of the final mixture is the **1,2 product**? Take $RT$ as @{RT} kJ/mol.
        figures:
          - alt: The cation is at 0 kJ/mol. One path crosses a peak at @{ta} to the 1,2 product at @{pa}. The other crosses a peak at @{tb} to the 1,4 product at @{pb}.
            plot: |
              x 0..10 "Reaction path" bare
              y -55..30 "Free energy (kJ/mol)" bare
              axes height=200 nogrid
              curve 1.3,@{pa} 3.5,@{ta} 5,0 6.5,@{tb} 8.7,@{pb} blue
              point 1.3,@{pa} "−@{-pa}" below
              point 3.5,@{ta} "@{ta}" above
              point 5,0 "cation, 0" below
              point 6.5,@{tb} "@{tb}" above
              point 8.7,@{pb} "−@{-pb}" below
              text 1.7,-50 "1,2 product"
              text 8.3,-50 "1,4 product"
        number:
          answer: share
          decimals: 0
          unit: '%'
          slips:
            - value: 'rev == 1 ? 100 / (1 + exp((ta - tb) / RT)) : 100 / (1 + exp((pa - pb) / RT))'
              why: '@{rev == 1 ? "That compares the peaks, which stop mattering once the products can interconvert." : "That compares the products, whose energies matter only if they can interconvert."}'
            - value: 100 - share
              why: That is the share of the 1,4 product.
        verify: 'w = rev == 1 ? [exp(-pa / RT), exp(-pb / RT)] : [exp(-ta / RT), exp(-tb / RT)]; near(answer / (100 - answer), w[1] / w[2])'
        steps:
          - title: Decide which energies control the outcome
            text: |
              @{rev == 1 ? "The products interconvert, so they reach equilibrium and only their own energies count. The 1,4 product is lower" : "Each molecule stays as whatever it first becomes, so only the two peaks count. The one leading to the 1,2 product is lower"}, by @{gap} kJ/mol.
          - title: Turn that gap into a ratio
            text: |
              The @{rev == 1 ? "1,4" : "1,2"} product is favored by a factor of
              $$e^{@{gap}/@{RT}} \approx @{fix(K, 2)}$$
          - title: Take the share that was asked for
            text: |
              The mixture has @{fix(K, 2)} parts of the favored product to one part of the other.
              $$\frac{@{rev == 1 ? 1 : fix(K, 2)}}{@{fix(K, 2)} + 1} \approx @{fix(share, 0)}\%$$
        takeaway: Compare the peaks for an irreversible reaction, and the valleys for a reversible one.
      - id: diels-alder-orientation
        title: Joining two unsymmetrical partners
        skill: 2
        kind: chain
        prompt: |
          The diene CH₃O–CH=CH–CH=CH₂ is heated with CH₂=CH–CH=O. Ignoring stereochemistry, which is the major product?
        figures:
          - alt: Four cyclohexenes, each with its double bond from C1 to C2. J has OCH₃ on C3 and CHO on C5. K has OCH₃ on C3 and CHO on C4. L has OCH₃ on C1 and CHO on C4. M has OCH₃ on C2 and CHO on C3.
            molecule: |
              COC1C=CCC(C=O)C1 J
              COC1C=CCCC1C=O K
              COC1=CCC(C=O)CC1 L
              COC1=CCCCC1C=O M
        choice:
          right: Product K
          wrong:
            - text: Product J
              why: That keeps the two groups apart, but it fails to join the diene's electron-rich end to the dienophile's electron-poor end.
            - text: Product L
              why: That comes from a diene with OCH₃ on an inner carbon. Here it is on an end carbon.
            - text: Product M
              why: The groups are placed correctly, but the new C=C must lie between the diene's two middle carbons.
        steps:
          - title: Locate the double bond in the new ring
            text: |
              Number the diene from the carbon with OCH₃. The new C=C joins C2 and C3, so the OCH₃ ends up next to it rather than on it. Only J and K fit.
          - title: Find the diene's electron-rich end
            text: |
              Pushing an oxygen lone pair through both double bonds gives CH₃O⁺=CH–CH=CH–CH₂⁻. The extra electron density lands on the CH₂ end.
          - title: Find the dienophile's electron-poor end
            text: |
              The carbonyl pulls π electrons toward itself, as in ⁺CH₂–CH=CH–O⁻. Its CH₂ end is the positive one.
          - title: Pair the opposite charges
            text: |
              The two CH₂ ends bond to each other. The second new bond then joins the carbons that carry OCH₃ and CHO, as in K.
        takeaway: Resonance structures show which ends of a diene and a dienophile will bond.
  - id: aromatic-rings
    title: Aromatic Rings and How They React
    cards:
      - title: Hückel's rule
        text: |
          Look for a **flat ring with a p orbital on every atom**, and count the electrons in those orbitals. With 2, 6, 10 or any $4n + 2$, the ring is **aromatic** and unusually stable. With 4, 8 or any $4n$, it is **antiaromatic** and unusually unstable.

          A ring that has an sp³ atom, or is not flat, is **nonaromatic**, whatever the count.

          Benzene has six π electrons and cyclobutadiene four. Cyclooctatetraene has eight, but escapes antiaromaticity by bending into a tub.
        figures:
          - alt: Benzene is aromatic, and cyclobutadiene is antiaromatic.
            molecule: |
              c1ccccc1 aromatic
              C1=CC=C1 antiaromatic
      - title: Which electrons count
        text: |
          Each double bond in the ring gives two π electrons. A positive carbon gives an empty p orbital, and a negative carbon gives a pair.

          An atom has only **one** p orbital in the loop. If it is already in a double bond, its lone pair lies in the ring's plane and does not count. Otherwise, exactly one lone pair counts.

          So pyridine has six π electrons without its lone pair, and pyrrole has six with it.
        figures:
          - alt: Pyridine is a six-membered ring with N in a double bond. Pyrrole is a five-membered ring with two C=C bonds and an NH.
            molecule: |
              c1ccncc1 pyridine
              c1cc[nH]c1 pyrrole
      - title: Benzene substitutes rather than adds
        text: |
          In **electrophilic aromatic substitution**, a catalyst makes a strong electrophile. The ring attacks it, giving a nonaromatic cation with one sp³ carbon. That carbon then loses H⁺, which restores the aromatic ring.

          | Reagents | Group added |
          |---|---|
          | Br₂, FeBr₃ | Br |
          | HNO₃, H₂SO₄ | NO₂ |
          | RCl, AlCl₃ | alkyl, R |
          | RCOCl, AlCl₃ | acyl, RC=O |

          The last two are **Friedel–Crafts** reactions, in which AlCl₃ pulls off chloride. An alkyl electrophile rearranges like any carbocation, but the **acylium** ion, R–C≡O⁺, does not.
    problems:
      - id: three-five-membered-rings
        title: One ring with three charges
        skill: 3
        prompt: |
          Treat each ring as flat, and match it to its class. Each charged carbon also carries one hydrogen.
        figures:
          - alt: Three five-carbon rings, each with two double bonds. The fifth carbon is a CH₂ in J, a positive CH in K and a negative CH in L.
            molecule: |
              C1C=CC=C1 J, neutral
              [CH+]1C=CC=C1 K, cation
              [CH-]1C=CC=C1 L, anion
        match:
          - left: Ring J
            right: Nonaromatic
            why: Its CH₂ has no p orbital, so its four π electrons do not form a loop.
          - left: Ring K
            right: Antiaromatic
            why: An empty p orbital closes the loop but leaves it with four electrons.
          - left: Ring L
            right: Aromatic
            why: A lone pair closes the loop and brings the count to six.
        steps:
          - title: Check for a p orbital on every ring atom
            text: |
              The four alkene carbons have one in each ring. The fifth carbon is sp³ in J, so J is nonaromatic. In K and L it can be sp².
          - title: Count the electrons in each complete loop
            text: |
              Two double bonds give four. The positive carbon in K adds none, and the negative carbon in L adds two, for $4 + 2 = 6$.
          - title: Compare the counts with Hückel's rule
            text: |
              Six is $4n + 2$ with $n = 1$, so L is aromatic. Four is $4n$, so K is antiaromatic.
        takeaway: Count π electrons only after confirming that the loop of p orbitals is unbroken.
      - id: order-acylation
        title: How benzene gains an acyl group
        skill: 4
        prompt: |
          Benzene reacts with CH₃COCl and AlCl₃ to give C₆H₅COCH₃. Order the steps of the mechanism, which goes through an acylium ion.
        order:
          - text: A Cl–Al bond forms
            why: The acyl chloride is too weak an electrophile for benzene until aluminum binds it.
          - text: The C–Cl bond breaks
            why: Once it is bonded to aluminum, chlorine can leave as AlCl₄⁻.
          - text: A C–C bond forms
            why: The ring's π electrons attack the acylium ion that has just been freed.
          - text: A C–H bond breaks
            why: The ring's hydrogen becomes easy to remove only when its carbon is sp³ and next to a positive charge.
        steps:
          - title: Make an electrophile strong enough for benzene
            text: |
              AlCl₃ has an empty orbital and accepts a lone pair from chlorine. AlCl₄⁻ then leaves, giving CH₃–C≡O⁺.
          - title: Let the ring attack
            text: |
              Two π electrons form the bond to the acyl carbon. The attacked carbon still has its hydrogen, so it is sp³ and the ring is no longer aromatic.
            figures:
              - alt: A six-membered ring with two double bonds, a positive carbon, and an sp³ carbon that holds H and the acetyl group.
                molecule: |
                  CC(=O)C1([H])C=CC=C[C+]1[H]
          - title: Recover the aromatic ring
            text: |
              AlCl₄⁻ takes that hydrogen as H⁺, and the C–H electrons return to the π system. Adding chloride instead would leave a much less stable diene.
        takeaway: In aromatic substitution, the electrophile bonds before the proton leaves.
      - id: count-pi-electrons
        title: The π electrons of a heterocycle
        skill: 3
        variants:
          - {name: oxazole, smi: 'c1cocn1', desc: 'A five-membered ring with one C=C, one C=N and a singly bonded O.', db: 2, out: 2, val: 26, sigma: 8, no: 'The nitrogen is in a double bond, so its lone pair lies in the plane of the ring.', yes: 'The oxygen has only single bonds, so one of its two lone pairs occupies its p orbital.'}
          - {name: purine, smi: 'c1ncc2[nH]cnc2n1', desc: 'Fused six- and five-membered rings with four double bonds. Three nitrogens are in double bonds, and the fourth is an NH.', db: 4, out: 3, val: 44, sigma: 14, no: 'Three nitrogens are in double bonds, so their lone pairs lie in the plane of the rings.', yes: 'The NH has only single bonds, so its lone pair occupies its p orbital.'}
          - {name: dibenzofuran, smi: 'c1ccc2c(c1)oc1ccccc12', desc: 'Two benzene rings joined by a direct bond and by a bridging oxygen, which makes a five-membered ring between them.', db: 6, out: 1, val: 62, sigma: 23, no: 'The oxygen has two lone pairs but only one p orbital, so one pair lies in the plane of the rings.', yes: 'The other pair occupies that p orbital.'}
        prompt: |
          How many electrons are in the π system of @{name}? Lone pairs are not drawn.
        figures:
          - alt: '@{desc}'
            molecule: |
              @{smi}
        number:
          answer: 2 * db + 2
          slips:
            - value: 2 * db
              why: That counts only the double bonds. The singly bonded ring atom adds a lone pair.
            - value: 2 * db + 2 + 2 * out
              why: That counts every lone pair. A pair in the plane of the ring cannot overlap with the p orbitals.
        verify: answer + 2 * sigma + 2 * out == val
        steps:
          - title: Start with the double bonds
            text: |
              There are @{db}, and each holds one π pair, for $@{db} \times 2 = @{2 * db}$ electrons.
          - title: Decide where each lone pair sits
            text: |
              @{no} @{yes}
          - title: Total the electrons in p orbitals
            text: |
              Just one lone pair joins the double bonds.
              $$@{2 * db} + 2 = @{2 * db + 2}$$
              That is a $4n + 2$ number, and @{name} is aromatic.
        takeaway: A ring atom contributes through one p orbital, so it never adds both a double bond and a lone pair.
      - id: alkylation-with-shift
        title: Benzene and a primary chloride
        skill: 4
        kind: chain
        prompt: |
          Excess benzene is treated with (CH₃)₂CHCH₂Cl and AlCl₃. What is the major product?
        choice:
          right: C₆H₅–C(CH₃)₃
          wrong:
            - text: C₆H₅–CH₂CH(CH₃)₂
              why: That attaches the chain unchanged, but a hydride shifts faster than benzene attacks the primary carbon.
            - text: C₆H₅–CH(CH₃)CH₂CH₃
              why: A methyl shift would give only a secondary cation. A hydride shift gives a tertiary one.
            - text: C₆H₅–Cl
              why: Chlorine leaves with its electrons and bonds to aluminum, so it is the carbon that is electrophilic.
        steps:
          - title: See what the catalyst does to the chloride
            text: |
              AlCl₃ pulls on the chlorine, and positive charge builds up on the primary CH₂.
          - title: Check for a better cation
            text: |
              The next carbon is a tertiary C–H. Its hydrogen shifts over as chloride leaves, giving (CH₃)₃C⁺.
          - title: Carry out the substitution
            text: |
              Benzene attacks the tertiary carbon and then loses a proton. The product is tert-butylbenzene, C₆H₅–C(CH₃)₃.
        takeaway: In a Friedel–Crafts alkylation, rearrange the cation before attaching it to the ring.
      - id: bromide-that-ionizes
        title: A bromide that behaves like a salt
        skill: 3
        kind: chain
        prompt: |
          One of these bromides ionizes so completely that it dissolves in water as a stable salt. Which one?
        figures:
          - alt: J is 5-bromo-1,3-cyclopentadiene. K is bromobenzene. L is 7-bromo-1,3,5-cycloheptatriene. M is 3-bromocycloheptene.
            molecule: |
              BrC1C=CC=C1 J
              Brc1ccccc1 K
              BrC1C=CC=CC=C1 L
              BrC1CCCCC=C1 M
        choice:
          right: Bromide L
          wrong:
            - text: Bromide J
              why: This ring is aromatic as an anion. As a cation it has four π electrons and is antiaromatic.
            - text: Bromide K
              why: It is aromatic already and gains nothing. The empty orbital would lie outside the π system.
            - text: Bromide M
              why: Its cation is allylic, but sp³ carbons break the loop, so water would capture it at once.
        steps:
          - title: See what ionization does to each ring
            text: |
              In J, L and M, losing Br⁻ turns an sp³ carbon into one with an empty p orbital. That completes a loop in J and L but not in M. In K it would leave a very unstable phenyl cation.
          - title: Count the electrons in the new loops
            text: |
              An empty orbital adds none. The cation from J has $2 \times 2 = 4$ π electrons, and that from L has $3 \times 2 = 6$.
          - title: Find the ring that gains stability
            text: |
              L goes from nonaromatic to aromatic, with its charge shared by seven carbons. J would become antiaromatic, so it resists ionizing.
        takeaway: An ion forms unusually easily when forming it creates an aromatic ring.
  - id: substituted-benzenes
    title: Substituted Benzenes
    cards:
      - title: The first group steers the second
        text: |
          Positions 2, 3 and 4 from a group are **ortho**, **meta** and **para**. Attack at ortho or para puts positive charge on the carbon that holds the group, so electron donors favor those places and withdrawers avoid them.

          | Group | Rate | Directs |
          |---|---|---|
          | OH, OR, NH₂ | much faster | ortho, para |
          | Alkyl, NHCOR | faster | ortho, para |
          | Cl, Br | slightly slower | ortho, para |
          | C=O, CN, NO₂ | much slower | meta |

          Halogens withdraw by induction, but steer with a lone pair.
      - title: Changing a group changes its steering
        text: |
          Zinc amalgam and HCl, written Zn(Hg), reduce an acyl group's C=O to CH₂. That turns a meta director into an ortho and para director, and gives a straight chain that direct alkylation would rearrange.

          Hot KMnO₄ does the opposite. It cuts an alkyl group with a benzylic hydrogen down to CO₂H, a meta director.

          **Friedel–Crafts reactions fail** on a ring that carries a meta director, because the ring is too poor in electrons.
      - title: Plan from the pattern
        text: |
          To make 1-bromo-3-nitrobenzene, note that its groups are meta. Of the two, only NO₂ directs meta, so nitrate benzene and then brominate.

          The opposite order puts bromine in charge. It gives a mixture of the para and ortho isomers, from which the para can be separated. A bulky group favors para, since it crowds the ortho positions.
        figures:
          - alt: Nitrating first gives 1-bromo-3-nitrobenzene. Brominating first gives mainly 1-bromo-4-nitrobenzene.
            molecule: |
              Brc1cccc(c1)[N+](=O)[O-] NO₂ first
              Brc1ccc(cc1)[N+](=O)[O-] Br first
    problems:
      - id: classify-a-substituent
        title: The effect of one substituent
        skill: 5
        variants:
          - {smi: 'CC(=O)Nc1ccccc1', g: NH–C(=O)CH₃, key: fo, atom: 'It is a nitrogen with a lone pair. The C=O is one atom farther away.', rate: 'The carbonyl takes a share of that pair, but nitrogen still donates more to the ring than it withdraws, so the ring reacts faster than benzene.', dir: 'The lone pair can then form a C=N bond that gives every atom an octet, so those positions are favored.'}
          - {smi: 'CNC(=O)c1ccccc1', g: C(=O)–NHCH₃, key: sm, atom: 'It is a carbonyl carbon, with a partial positive charge. The nitrogen does not touch the ring.', rate: 'The C=O draws electrons out of the ring, so the ring reacts more slowly than benzene.', dir: 'That would set two positive carbons side by side. Meta attack avoids this and is the least slowed.'}
          - {smi: 'Clc1ccccc1', g: Cl, key: so, atom: 'It is chlorine, which is electronegative but has lone pairs.', rate: 'Its pull through the σ bond outweighs its weak donation, so the ring reacts more slowly than benzene.', dir: 'Only then can a chlorine lone pair share the charge, so those positions are the least slowed.'}
          - {smi: 'FC(F)(F)c1ccccc1', g: CF₃, key: sm, atom: 'It is a carbon with no lone pair, made strongly positive by three fluorines.', rate: 'Unlike CH₃, this group draws electrons out of the ring, so the ring reacts more slowly than benzene.', dir: 'That would set two positive carbons side by side. Meta attack avoids this and is the least slowed.'}
        prompt: |
          This compound is nitrated. How does its rate compare with that of benzene, and where does the nitro group mainly go?
        figures:
          - alt: A benzene ring bonded to @{g}.
            molecule: |
              @{smi}
        choice:
          pick: key
          options:
            - id: fo
              text: Faster, ortho and para
              why: '@{key == "so" ? "Lone pairs do steer the attack, but a halogen withdraws more than it donates." : "The lone pairs in this group are not on the atom bonded to the ring, so they cannot feed it."}'
            - id: so
              text: Slower, ortho and para
              why: That combination belongs to a halogen bonded directly to the ring.
            - id: sm
              text: Slower, meta
              why: The atom on the ring has a lone pair, which can stabilize the cation only after ortho or para attack.
            - id: fm
              text: Faster, meta
              why: A group that speeds up the ring helps most at ortho and para, so it never directs meta.
        steps:
          - title: Look at the atom bonded directly to the ring
            text: |
              @{atom}
          - title: Judge the overall flow of electrons
            text: |
              @{rate}
          - title: Compare the possible cations
            text: |
              Ortho or para attack puts positive charge on the carbon that holds the group. @{dir}
        takeaway: A lone pair on the atom next to the ring directs ortho and para, and a positive atom there directs meta.
      - id: rank-nitration-rates
        title: Five rings in a race
        skill: 5
        prompt: |
          Order these compounds by their rate of nitration, **fastest** first.
        order:
          - text: C₆H₅OCH₃
            why: An oxygen lone pair stabilizes the intermediate cation by resonance.
          - text: C₆H₅CH₃
            why: A methyl group donates too, but weakly, as it has no lone pair.
          - text: C₆H₆
            why: Benzene has nothing to help or hinder it.
          - text: C₆H₅Br
            why: Bromine's inductive pull is only partly repaid by its lone pairs.
          - text: C₆H₅NO₂
            why: A positive nitrogen withdraws strongly by both induction and resonance.
        steps:
          - title: Identify what the slow step needs
            text: |
              The ring becomes a cation when it attacks NO₂⁺. Groups that supply electrons lower that barrier, and groups that withdraw them raise it.
          - title: Rank the donors
            text: |
              OCH₃ can form a full π bond to the positive carbon, which far outweighs oxygen's electronegativity. CH₃ gives only the modest help of an alkyl group.
          - title: Rank the withdrawers
            text: |
              Bromine's large orbitals overlap poorly with carbon's, so on balance it slows the ring some 30 times. NO₂ gives nothing back and slows it millions of times.
        takeaway: The more a group stabilizes a positive charge, the faster its ring is substituted.
      - id: two-rings-one-ester
        title: Two rings joined by an ester
        skill: 5
        kind: chain
        prompt: |
          Phenyl benzoate reacts with one equivalent of Br₂ and FeBr₃. Where does the bromine mainly go?
        figures:
          - alt: C₆H₅–O–C(=O)–C₆H₅.
            molecule: |
              O=C(Oc1ccccc1)c1ccccc1
        choice:
          right: Para, on the ring bonded to O
          wrong:
            - text: Meta, on the ring bonded to O
              why: An ester directs meta only through its carbonyl carbon. This ring sees an oxygen with lone pairs.
            - text: Meta, on the ring bonded to C=O
              why: That is the best site on that ring, but the whole ring is less reactive than the other.
            - text: Para, on the ring bonded to C=O
              why: Attack there would put positive charge right next to the carbonyl carbon.
        steps:
          - title: Describe the substituent as each ring sees it
            text: |
              One ring is bonded to an oxygen, which can donate a lone pair. The other is bonded to a carbonyl carbon, which withdraws electrons.
          - title: Choose the ring
            text: |
              There is only enough bromine for one substitution, so it goes to the ring that reacts faster. That is the one on oxygen.
          - title: Choose the position on that ring
            text: |
              Oxygen directs ortho and para. The rest of the ester crowds the ortho positions, so para dominates.
        takeaway: With two rings, pick the more electron-rich one before applying its directing rule.
      - id: route-to-nitrobenzoic-acid
        title: A route to one nitrobenzoic acid
        skill: 6
        kind: chain
        variants:
          - {k: 4, rel: para, key: a, smi: 'OC(=O)c1ccc(cc1)[N+](=O)[O-]', plan: 'Both direct meta, so neither could have placed the other. The nitro group must go on while the side chain is still CH₃.', seq: 'Methylate, nitrate and separate the para isomer, and only then oxidize.'}
          - {k: 3, rel: meta, key: b, smi: 'OC(=O)c1cccc(c1)[N+](=O)[O-]', plan: 'A methyl would direct ortho and para, so the side chain must already be CO₂H when the nitro group goes on.', seq: 'Methylate, oxidize to benzoic acid, and only then nitrate.'}
        prompt: |
          Three reactions are available: methylation (CH₃Cl, AlCl₃), nitration (HNO₃, H₂SO₄) and oxidation (hot KMnO₄, then acid). Which order makes @{k}-nitrobenzoic acid from benzene? Ortho and para isomers can be separated.
        figures:
          - alt: A benzene ring with CO₂H on C1 and NO₂ on C@{k}.
            molecule: |
              @{smi}
        choice:
          pick: key
          options:
            - id: a
              text: Methylate, nitrate, oxidize
              why: The nitration would be steered by CH₃, to the ortho and para positions.
            - id: b
              text: Methylate, oxidize, nitrate
              why: The nitration would be steered by CO₂H, to the meta position.
            - id: c
              text: Nitrate, methylate, oxidize
              why: Nitrobenzene is too deactivated to undergo a Friedel–Crafts reaction.
            - id: d
              text: Oxidize, methylate, nitrate
              why: KMnO₄ cannot add a carbon to benzene. It only oxidizes a side chain that is already there.
        steps:
          - title: Trace the carboxyl group to its source
            text: |
              It comes from oxidizing a methyl group. That methyl has to go on before NO₂ does, since a nitro group shuts down Friedel–Crafts reactions.
          - title: Ask which group could have set the pattern
            text: |
              In the target, CO₂H and NO₂ are @{rel}. @{plan}
          - title: Time the oxidation accordingly
            text: |
              @{seq}
        takeaway: What matters is how a group directs at the moment when the next one is added.
      - id: meta-from-two-para-directors
        title: A pattern that neither group would give
        skill: 6
        kind: chain
        prompt: |
          Order these reagents to make 1-chloro-3-propylbenzene from benzene.
        figures:
          - alt: A benzene ring with Cl on C1 and CH₂CH₂CH₃ on C3.
            molecule: |
              CCCc1cccc(Cl)c1
        order:
          - text: CH₃CH₂COCl and AlCl₃
            why: This attaches an unrearranged three-carbon chain in a form that directs meta.
          - text: Cl₂ and FeCl₃
            why: Chlorine goes meta only while the C=O is on the ring.
          - text: Zn(Hg) and HCl
            why: The C=O can be removed once it has done its directing.
        steps:
          - title: Compare the pattern with the groups' preferences
            text: |
              Chlorine and propyl both direct ortho and para, yet they are meta. One of them must have been a different group when the other was added.
          - title: Find a meta director that can become one of them
            text: |
              The acyl group C(=O)CH₂CH₃ directs meta and can be reduced to propyl. So begin with a Friedel–Crafts acylation.
          - title: Use that group before changing it
            text: |
              Chlorinate the ketone and reduce afterward. Reducing earlier, or chlorinating benzene at the start, would lead to the ortho and para isomers.
        takeaway: An acyl group can serve as a temporary meta director and then be reduced to an alkyl group.
