skills:
  - Label a double bond E or Z
  - Predict which carbon gains the halogen or OH in an addition
  - Work out the stereochemistry of syn and anti additions
  - Rebuild an alkene from its ozonolysis products
  - Plan a synthesis that builds and reduces an alkyne
  - Predict the products of a radical bromination
lessons:
  - id: geometry-and-direction
    title: Geometry and Direction of Addition
    cards:
      - title: E and Z
        text: |
          A double bond cannot twist. On **each** of its carbons, pick the higher-priority group by the rules used for R and S. If the two winners are on the same side, the alkene is **Z**. If they are on opposite sides, it is **E**.

          A carbon with two identical groups allows neither label.

          In this 1-chloropropene, Cl beats H on one carbon and CH₃ beats H on the other. They are on the same side, so it is Z.
        figures:
          - alt: 1-Chloropropene with Cl and CH₃ on the same side of the double bond.
            molecule: |
              C/C=C\Cl
      - title: Acids add through the better cation
        text: |
          With HCl, HBr or aqueous acid, the slow step adds H⁺ to the C=C so as to make the **more stable carbocation**. The halide or water then bonds to that more substituted carbon. This is **Markovnikov** addition, and it turns propene into 2-bromopropane or 2-propanol.

          Whatever stabilizes the cation speeds up the reaction, and the cation will rearrange if a 1,2-shift improves it.

          **Oxymercuration**, with Hg(OAc)₂ and water and then NaBH₄, gives the Markovnikov alcohol with no free cation and no shift.
      - title: Two ways to reverse the direction
        text: |
          In **hydroboration**, BH₃ adds in one step, with boron on the **less** substituted carbon. Then H₂O₂ and NaOH replace the boron with OH, so propene gives 1-propanol.

          With a peroxide (ROOR), HBr adds by a radical chain. A bromine **atom** adds to the less substituted carbon, leaving the more stable radical, so propene gives 1-bromopropane.

          Only HBr does this. The H–Cl bond is too strong, and the C–I bond too weak, to keep such a chain going.
    problems:
      - id: label-three-alkenes
        title: Labels for three double bonds
        skill: 1
        prompt: |
          Match each alkene to its configuration.
        figures:
          - alt: J is 2-bromo-2-butene with its two methyl groups on the same side. K is (CH₃)₂C=CHBr. L is CH₃CH=C(CH₃)CH₂CH₃ with the two methyl groups of the double bond on opposite sides.
            molecule: |
              C/C=C(\C)Br J
              CC(C)=CBr K
              C/C=C(/C)CC L
        match:
          - left: Alkene J
            right: E
            why: Its methyls are on one side, but Br outranks methyl and lies opposite the other carbon's methyl.
          - left: Alkene K
            right: Neither E nor Z
            why: One carbon holds two methyls, so swapping them changes nothing.
          - left: Alkene L
            right: Z
            why: Ethyl outranks methyl, and it lies on the same side as the other carbon's methyl.
        steps:
          - title: Check that each carbon has two different groups
            text: |
              K fails this test at its C(CH₃)₂ end, so it has no stereoisomer. J and L pass.
          - title: Pick the higher group on each carbon
            text: |
              Both have a CH(CH₃) end, where methyl beats the hidden H. At the other end, Br beats methyl in J, and ethyl with (C, H, H) beats methyl in L.
          - title: See which sides the winners are on
            text: |
              They are on opposite sides in J, which is E, and on the same side in L, which is Z. Comparing the two methyl groups would mislead you both times.
        takeaway: E and Z compare the higher-priority groups, which need not be the matching ones.
      - id: four-groups-on-alkene
        title: An alkene with four different groups
        skill: 1
        prompt: |
          What is this alkene's configuration, and which two groups decide it?
        figures:
          - alt: One alkene carbon carries CH₂Cl and CO₂H, and the other carries CH₂OH and isopropyl. CH₂Cl is on the same side as CH₂OH.
            molecule: |
              ClC/C(C(=O)O)=C(C(C)C)\CO
        choice:
          right: Z, from CH₂Cl and CH₂OH
          wrong:
            - text: E, from CO₂H and CH₂OH
              why: That lets three bonds to oxygen outweigh one chlorine. Only the highest atom at the first difference counts.
            - text: E, from CH₂Cl and isopropyl
              why: Isopropyl is larger, but its (C, C, H) loses to the (O, H, H) of CH₂OH.
            - text: Z, from CO₂H and isopropyl
              why: The letter is right by accident. Each of these is the lower group on its carbon.
        steps:
          - title: Compare the atoms bonded to the alkene carbons
            text: |
              All four are carbon, so each pair must be decided by the atoms one bond farther out.
          - title: Break each tie
            text: |
              CH₂Cl has (Cl, H, H) and beats CO₂H with (O, O, O), since Cl has the higher atomic number. CH₂OH has (O, H, H) and beats isopropyl with (C, C, H).
          - title: Locate the two winners
            text: |
              Extend the double bond into a line. CH₂Cl and CH₂OH fall on the same side of it, so the alkene is Z.
        takeaway: Rank the two groups on each alkene carbon separately, stopping at the first point of difference.
      - id: halide-with-peroxide
        title: Adding a hydrogen halide to a ring
        skill: 2
        variants:
          - {reag: HBr and a peroxide, X: Br, key: two, first: 'The peroxide starts a radical chain, so a bromine atom adds to the double bond before any hydrogen does.', mid: 'Adding Br to C2 leaves a tertiary radical on C1, which is better than a secondary one on C2.', last: 'The radical takes H from HBr and releases a new bromine atom. The product is 1-bromo-2-methylcyclohexane.'}
          - {reag: HCl and a peroxide, X: Cl, key: one, first: 'The H–Cl bond is too strong to keep a radical chain going, so the peroxide makes no difference and a proton adds to the double bond.', mid: 'Adding H⁺ to C2 leaves a tertiary cation on C1, which is better than a secondary one on C2.', last: 'Chloride bonds to the positive carbon. The product is 1-chloro-1-methylcyclohexane.'}
          - {reag: peroxide-free HBr in the dark, X: Br, key: one, first: 'Nothing is present to make radicals, so the π bond takes a proton from the acid.', mid: 'Adding H⁺ to C2 leaves a tertiary cation on C1, which is better than a secondary one on C2.', last: 'Bromide bonds to the positive carbon. The product is 1-bromo-1-methylcyclohexane.'}
        prompt: |
          1-Methylcyclohexene is treated with @{reag}. Where is the @{X} in the major addition product?
        figures:
          - alt: A six-membered ring with a double bond from C1 to C2 and a methyl on C1.
            molecule: |
              CC1=CCCCC1
        choice:
          pick: key
          options:
            - id: one
              text: On the ring carbon with the methyl
              why: That is the ionic product. With a peroxide, bromine adds before hydrogen does and takes the less substituted carbon.
            - id: two
              text: On the other carbon of the old C=C
              why: That needs the radical chain, which runs only with HBr and an initiator together.
            - id: both
              text: On both carbons of the old C=C
              why: Two halogens add from @{X}₂. A molecule of H@{X} supplies one halogen and one hydrogen.
            - id: methyl
              text: On the carbon of the methyl group
              why: Addition forms its new bonds at the two alkene carbons, and the methyl is not one of them.
        steps:
          - title: Decide which atom adds to the alkene at the start
            text: |
              @{first}
          - title: Make the more stable intermediate
            text: |
              Call the carbon with the methyl C1. @{mid}
          - title: Complete the addition
            text: |
              @{last}
        takeaway: Both mechanisms make the more stable intermediate, and they differ in which atom adds first.
      - id: three-hydrations
        title: Three ways to add water
        skill: 2
        kind: chain
        prompt: |
          Match each set of reagents to the main alcohol that it makes from 3-methyl-1-butene.
        figures:
          - alt: CH₂=CH–CH(CH₃)₂.
            molecule: |
              C=CC(C)C
        match:
          - left: Water and H₂SO₄
            right: 2-Methyl-2-butanol
            why: The secondary cation becomes tertiary by a hydride shift before water attacks.
          - left: Hg(OAc)₂ and water, then NaBH₄
            right: 3-Methyl-2-butanol
            why: Water attacks the more substituted alkene carbon, with no free cation to rearrange.
          - left: BH₃, then H₂O₂ and NaOH
            right: 3-Methyl-1-butanol
            why: Boron bonds to the end carbon, and OH takes its place.
        steps:
          - title: Find which alkene carbon each method favors
            text: |
              Boron goes to the less crowded C1, so hydroboration gives 3-methyl-1-butanol. Acid and mercury both build up positive charge on C2.
          - title: Ask whether a free cation forms
            text: |
              Mercury bridges the two carbons and holds the skeleton in place. Water attacks C2, giving 3-methyl-2-butanol.
          - title: Let the free cation rearrange
            text: |
              In acid, the secondary cation at C2 lies next to a tertiary C–H. A hydride shift moves the charge there, and water gives (CH₃)₂C(OH)CH₂CH₃, which is 2-methyl-2-butanol.
        takeaway: Of the three ways to hydrate an alkene, only aqueous acid allows a rearrangement.
      - id: rank-hydration-rates
        title: Which alkene takes a proton fastest
        skill: 2
        kind: chain
        prompt: |
          Order these compounds by how quickly their C=C is protonated in aqueous acid, **fastest** first.
        order:
          - text: CH₂=C(CH₃)OCH₃
            why: An oxygen lone pair fills the cation's empty orbital, giving every atom an octet.
          - text: CH₂=C(CH₃)₂
            why: It gives a tertiary cation, supported only by alkyl groups.
          - text: CH₂=CHCH₃
            why: The best that it can give is a secondary cation.
          - text: CH₂=CH₂
            why: Either end would give a primary cation.
        steps:
          - title: Add a proton to each in the better direction
            text: |
              H⁺ goes to the CH₂ end. The cations are CH₃CH₂⁺, (CH₃)₂CH⁺, (CH₃)₃C⁺ and (CH₃)₂C⁺–OCH₃, and the more stable the cation, the faster it forms.
          - title: Rank the three hydrocarbons
            text: |
              Tertiary beats secondary, which beats primary. Crowding hardly matters, since the proton adds at the open end.
          - title: Weigh the two effects of oxygen
            text: |
              Oxygen withdraws electrons through its σ bond, but it also shares a lone pair, giving (CH₃)₂C=O⁺–CH₃. That structure has full octets, so the ether reacts far faster than any of the others.
        takeaway: An oxygen bonded to a positive carbon stabilizes it by resonance, despite being electronegative.
  - id: faces-and-cleavage
    title: Syn, Anti and Cleavage
    cards:
      - title: Same face or opposite faces
        text: |
          Two groups delivered together add to one face of the alkene, which is **syn**. If a three-membered ring forms and is opened from behind, they add to opposite faces, which is **anti**.

          | Reagents | Adds | Mode |
          |---|---|---|
          | H₂, Pd | H, H | syn |
          | BH₃, then H₂O₂ | H, OH | syn |
          | OsO₄ | OH, OH | syn |
          | Br₂ | Br, Br | anti |
          | mCPBA, then H₃O⁺ | OH, OH | anti |

          The peroxyacid mCPBA makes the three-membered ring with oxygen, called an **epoxide**.
      - title: Meso or racemic
        text: |
          An achiral reagent attacks both faces of a flat, achiral alkene equally. So the product is either achiral or **racemic**, never one enantiomer.

          To tell which, add the groups to the correct faces and look for a mirror plane. In an open chain, you may need to rotate the central bond to see it.

          Cyclopentene and Br₂ give the trans dibromide, which has no mirror plane and is racemic. With OsO₄ it gives the cis diol, which is meso.
        figures:
          - alt: trans-1,2-Dibromocyclopentane and cis-1,2-cyclopentanediol.
            molecule: |
              Br[C@@H]1CCC[C@H]1Br anti
              O[C@@H]1CCC[C@@H]1O syn
      - title: Ozone cuts a double bond
        text: |
          **Ozonolysis**, with O₃ and then (CH₃)₂S, cuts each C=C and caps both ends with =O. An alkene carbon with a hydrogen becomes an aldehyde, and one with two carbon groups becomes a ketone. So 2-methyl-1-butene gives formaldehyde and 2-butanone.

          To work backward, erase two oxygens and join their carbons with a double bond. If both carbonyl groups from one C=C are in the same molecule, that bond was part of a ring.
    problems:
      - id: cyclohexene-oxidations
        title: Three oxidations of cyclohexene
        skill: 3
        prompt: |
          Match each treatment of cyclohexene to its product.
        match:
          - left: OsO₄, then aqueous NaHSO₃
            right: A meso diol
            why: Both oxygens arrive on one face, and the cis diol has a mirror plane.
          - left: mCPBA, then H₃O⁺
            right: A racemic diol
            why: Water opens the epoxide from behind, at either carbon, giving both trans enantiomers.
          - left: O₃, then (CH₃)₂S
            right: An open-chain dialdehyde
            why: The C=C is cut right through, and each of its carbons keeps one hydrogen.
        steps:
          - title: See which reagents leave the ring whole
            text: |
              Ozone breaks both bonds of the C=C and gives O=CH(CH₂)₄CH=O. The other two break only the π bond and put an OH on each carbon.
          - title: Find the faces that the two OH groups take
            text: |
              One OsO₄ delivers both oxygens at once, so that diol is cis. An epoxide covers one face and water must attack the other, so that diol is trans.
          - title: Test each diol for symmetry
            text: |
              A mirror plane passes between the OH groups of the cis diol, making it meso. The trans diol is chiral, and its two enantiomers form equally.
        takeaway: On a ring, syn addition gives cis groups and anti addition gives trans groups.
      - id: alkene-from-two-fragments
        title: An alkene from its two fragments
        skill: 4
        variants:
          - {a: acetone, af: (CH₃)₂C=O, b: propanal, bf: O=CHCH₂CH₃, f: (CH₃)₂C=CHCH₂CH₃, key: a, name: 2-methyl-2-pentene}
          - {a: 2-butanone, af: CH₃CH₂(CH₃)C=O, b: ethanal, bf: O=CHCH₃, f: CH₃CH₂(CH₃)C=CHCH₃, key: b, name: 3-methyl-2-pentene}
          - {a: 2-methylpropanal, af: (CH₃)₂CHCH=O, b: ethanal, bf: O=CHCH₃, f: (CH₃)₂CHCH=CHCH₃, key: c, name: 4-methyl-2-pentene}
        prompt: |
          An alkene C₆H₁₂ is treated with O₃ and then (CH₃)₂S. It gives @{a} and @{b}. Which alkene is it?
        choice:
          pick: key
          options:
            - id: a
              text: 2-Methyl-2-pentene
              why: One of its alkene carbons holds two methyls, so it would give acetone and propanal.
            - id: b
              text: 3-Methyl-2-pentene
              why: One of its alkene carbons holds a methyl and an ethyl, so it would give 2-butanone and ethanal.
            - id: c
              text: 4-Methyl-2-pentene
              why: Each of its alkene carbons has a hydrogen, so it would give two aldehydes and no ketone.
            - id: d
              text: 2-Methyl-1-pentene
              why: A double bond at the end of a chain would release one carbon as formaldehyde.
        steps:
          - title: Draw the fragments with their oxygens facing
            text: |
              They are @{af} and @{bf}. Each carbonyl carbon was one end of the double bond.
          - title: Replace the two oxygens with one C=C
            text: |
              Every other bond is unchanged, so the alkene is @{f}.
          - title: Name the joined structure
            text: |
              The longest chain through the C=C has five carbons. Numbering from the end nearer the double bond gives @{name}.
        takeaway: To undo an ozonolysis, join the two carbonyl carbons with a double bond.
      - id: hydroboration-on-ring
        title: Hydroboration of a ring
        skill: 3
        kind: chain
        prompt: |
          1-Methylcyclopentene is treated with BH₃ and then with H₂O₂ and NaOH. What is the major product?
        figures:
          - alt: A five-membered ring with a double bond and a methyl on one of its carbons.
            molecule: |
              CC1=CCCC1
        choice:
          right: Racemic trans-2-methylcyclopentanol
          wrong:
            - text: Racemic cis-2-methylcyclopentanol
              why: Syn describes the two groups that add, H and OH. The methyl is pushed to the other face.
            - text: Achiral 1-methylcyclopentanol
              why: That is the Markovnikov alcohol. Boron, and so OH, goes to the less substituted carbon.
            - text: One enantiomer of trans-2-methylcyclopentanol
              why: Borane attacks the two faces of the flat alkene equally, so both mirror images form.
        steps:
          - title: Decide which carbon gets the boron
            text: |
              Boron bonds to the less crowded CH, and its hydrogen goes to the carbon with the methyl.
          - title: Follow the faces
            text: |
              Suppose that B and H add from below. The methyl on the carbon that gains H must then point up. Oxidation puts OH exactly where boron was, pointing down and trans to the methyl.
          - title: Consider the other face
            text: |
              Attack from above is just as likely and gives the mirror image. The trans alcohol is racemic.
        takeaway: Syn addition makes the two new groups cis, which can leave a new group trans to an old one.
      - id: one-fragment-only
        title: An ozonolysis with a single product
        skill: 4
        kind: chain
        prompt: |
          A hydrocarbon C₇H₁₂ is treated with O₃ and then (CH₃)₂S. The compound shown is the only product derived from it. What is the hydrocarbon?
        figures:
          - alt: CH₃–C(=O)–CH₂–CH₂–CH₂–C(=O)–CH₃.
            molecule: |
              CC(=O)CCCC(C)=O
        choice:
          right: 1,2-Dimethylcyclopentene
          wrong:
            - text: 1-Methylcyclohexene
              why: One of its alkene carbons has a hydrogen, so one end of the product would be an aldehyde.
            - text: Cycloheptene
              why: That joins the two ends of the chain, but it is the carbonyl carbons that were bonded.
            - text: 1,3-Dimethylcyclopentene
              why: Only one of its methyls is on the double bond, so the opened chain would have a ketone at one end and an aldehyde at the other.
        steps:
          - title: Explain why the molecule stayed in one piece
            text: |
              All seven carbons are still connected after the cut, so the C=C was in a ring. That fits C₇H₁₂, which has two degrees of unsaturation.
          - title: Join the carbonyl carbons and count the ring
            text: |
              Three CH₂ groups lie between them, so the ring has $3 + 2 = 5$ carbons.
          - title: Place what is left outside the ring
            text: |
              Each carbonyl carbon carries a methyl, so each alkene carbon did too. The hydrocarbon is 1,2-dimethylcyclopentene.
            figures:
              - alt: A five-membered ring with a methyl on each carbon of its double bond.
                molecule: |
                  CC1=C(C)CCC1
        takeaway: The ring that ozone opened contained both carbonyl carbons and every atom between them.
      - id: butene-stereochemistry
        title: Additions to an open-chain alkene
        skill: 3
        kind: chain
        variants:
          - {g: trans, reag: Br₂, X: Br, mode: anti, key: meso, how: 'Bromine forms a bridged ion on one face, and bromide opens it from the other.'}
          - {g: cis, reag: Br₂, X: Br, mode: anti, key: rac, how: 'Bromine forms a bridged ion on one face, and bromide opens it from the other.'}
          - {g: trans, reag: OsO₄ and then aqueous NaHSO₃, X: OH, mode: syn, key: rac, how: 'One OsO₄ delivers both oxygens to the same face.'}
          - {g: cis, reag: OsO₄ and then aqueous NaHSO₃, X: OH, mode: syn, key: meso, how: 'One OsO₄ delivers both oxygens to the same face.'}
        prompt: |
          Treating @{g}-2-butene with @{reag} adds @{X} to both C2 and C3. Which stereoisomers of the product form?
        choice:
          pick: key
          options:
            - id: meso
              text: Only the meso form
              why: Meso comes from syn addition to the cis alkene or anti addition to the trans. This is @{mode} addition to the @{g}.
            - id: rac
              text: (2R,3R) and (2S,3S), equally
              why: Attack on the two faces does give mirror images, but here they are the same (2R,3S) molecule.
            - id: single
              text: Only the (2R,3R) form
              why: Achiral reactants cannot favor one enantiomer over its mirror image.
            - id: all
              text: All three stereoisomers
              why: That would need an open intermediate that can rotate. This addition is strictly @{mode}.
        verify: 'twist = (g == "trans" ? 180 : 0) + (mode == "anti" ? 180 : 0); answer == (mod(twist, 360) == 0 ? "meso" : "rac")'
        steps:
          - title: Decide which faces the new groups take
            text: |
              @{how} The addition is @{mode}.
          - title: Line up the two new groups
            text: |
              The methyls start on @{g == "cis" ? "the same side" : "opposite sides"}. @{mode == "syn" ? "The new groups already eclipse each other, so no rotation is needed" : "Turning one carbon by 180° makes the new groups eclipse each other, and swings its methyl across"}. Each methyl now faces @{key == "meso" ? "the other methyl" : "a hydrogen"}.
          - title: Look for a mirror plane between the carbons
            text: |
              @{key == "meso" ? "Every group faces its twin, so there is one. The product is meso, and attack on either face gives this same compound" : "The two halves do not reflect each other, so the product is chiral. Its enantiomer forms equally often, giving a racemic mixture"}.
        takeaway: Changing either the alkene's geometry or the mode of addition switches between meso and racemic.
  - id: alkynes-and-radicals
    title: Alkynes and Radicals
    cards:
      - title: Building with alkynes
        text: |
          NaNH₂ removes the end hydrogen of an alkyne. The resulting **acetylide** makes a new C–C bond by SN2 with a **methyl or unhindered primary** halide. It is a strong base, so secondary and tertiary halides eliminate instead. Acetylene, NaNH₂ and bromoethane give 1-butyne.

          To make an alkyne from an alkene, add Br₂ and then remove two HBr with excess NaNH₂. An alkyne at the end of a chain is left as its acetylide.
      - title: Three ways to reduce an alkyne
        text: |
          H₂ over palladium goes all the way to the alkane. **Lindlar's catalyst** is a deactivated palladium that stops at the alkene. Both hydrogens come from its surface, so the alkene is **cis**.

          **Sodium in liquid ammonia** adds electrons and protons one at a time. The intermediate keeps its groups apart, so the alkene is **trans**. These are the two alkenes from 2-butyne.
        figures:
          - alt: cis-2-Butene from Lindlar's catalyst and trans-2-butene from sodium in ammonia.
            molecule: |
              C/C=C\C Lindlar
              C/C=C/C Na, NH₃
      - title: Bromine atoms are choosy
        text: |
          Light splits Br₂ into atoms. An atom pulls H from a C–H bond, and the carbon **radical** then takes Br from Br₂.

          Radicals rise in stability from primary to secondary to tertiary to allylic and benzylic, and bromine strongly prefers the best site. Each product's share is proportional to its **number of hydrogens times their reactivity**.

          Radicals do not undergo hydride or methyl shifts, but they do have resonance. **NBS** supplies just a trace of Br₂, so an alkene is brominated next to its C=C rather than across it.
    problems:
      - id: choose-acetylide-partners
        title: Choosing the halves of an alkyne
        skill: 5
        prompt: |
          Which pair of reactants gives the best yield of 4-methyl-2-pentyne?
        figures:
          - alt: CH₃–C≡C–CH(CH₃)₂.
            molecule: |
              CC#CC(C)C
        choice:
          right: (CH₃)₂CHC≡C⁻ and CH₃I
          wrong:
            - text: CH₃C≡C⁻ and (CH₃)₂CHBr
              why: The pieces fit on paper, but an acetylide eliminates HBr from a secondary halide and gives propene.
            - text: HC≡C⁻ and (CH₃)₂CHCH₂Br
              why: Any substitution would leave the triple bond at the end of the chain, in 4-methyl-1-pentyne.
            - text: (CH₃)₂CHC≡C⁻ and CH₃OH
              why: Hydroxide is no leaving group. The acetylide would just take methanol's proton.
        steps:
          - title: Find the bonds that an acetylide could make
            text: |
              They are the single bonds on either side of the C≡C. One leads to a methyl group and the other to an isopropyl group.
          - title: Identify the halide that each choice needs
            text: |
              The group that is cut off must arrive as the halide. That means either a methyl halide or a secondary one.
          - title: Check each halide for competing elimination
            text: |
              With so strong a base, the secondary halide reacts mostly by E2. CH₃I has no neighboring carbon and can only substitute, so the branch must be in the acetylide.
        takeaway: Put any branching in the acetylide, and keep the halide methyl or primary.
      - id: bromination-share
        title: The share of the tertiary bromide
        skill: 6
        variants:
          - {name: 2-methylbutane, smi: 'CC(C)CC', desc: (CH₃)₂CHCH₂CH₃, me: 3, ch2: 1, ch: 1}
          - {name: 3-methylpentane, smi: 'CCC(C)CC', desc: CH₃CH₂CH(CH₃)CH₂CH₃, me: 3, ch2: 2, ch: 1}
          - {name: methylcyclohexane, smi: 'CC1CCCCC1', desc: A six-membered saturated ring with one methyl group, me: 1, ch2: 5, ch: 1}
        let:
          T: 3 * me + 160 * ch2 + 1600
        prompt: |
          An excess of @{name} is brominated with Br₂ and light. Per hydrogen, take the reactivities of primary, secondary and tertiary C–H bonds as 1, 80 and 1600. What percent of the monobromo product is the tertiary bromide?
        figures:
          - alt: '@{desc}.'
            molecule: |
              @{smi}
        number:
          answer: 160000 / T
          decimals: 0
          unit: '%'
          slips:
            - value: 160000 / (me + 80 * ch2 + 1600)
              why: That counts each carbon once. A CH₂ offers two hydrogens and a CH₃ offers three.
            - value: 100 / (3 * me + 2 * ch2 + 1)
              why: That treats all the hydrogens as equally reactive.
        verify: near(answer / (100 - answer) * (sumOf(f(k) = 1, 1, 3 * me) + sumOf(g(k) = 80, 1, 2 * ch2)), 1600 * ch)
        steps:
          - title: Count the hydrogens of each kind
            text: |
              The molecule has @{me} CH₃, @{ch2} CH₂ and one CH. That makes @{3 * me} primary hydrogens, @{2 * ch2} secondary and one tertiary.
          - title: Weight each count by its reactivity
            text: |
              Every hydrogen is a separate chance for a bromine atom to react.

              | Kind | Relative amount |
              |---|---|
              | Primary | $@{3 * me} \times 1 = @{3 * me}$ |
              | Secondary | $@{2 * ch2} \times 80 = @{160 * ch2}$ |
              | Tertiary | $1 \times 1600 = 1600$ |
          - title: Take the tertiary share of the total
            text: |
              The single tertiary hydrogen wins because it leaves the most stable radical.
              $$\frac{1600}{@{3 * me} + @{160 * ch2} + 1600} \approx @{fix(160000 / T, 0)}\%$$
        takeaway: In bromination, one tertiary hydrogen outweighs many primary and secondary ones.
      - id: route-to-hexene
        title: A route to one alkene isomer
        skill: 5
        kind: chain
        variants:
          - {g: cis, good: 'H₂, Lindlar', bad: 'Na, NH₃', other: trans, how: 'Lindlar''s catalyst delivers both hydrogens to one side and stops at the alkene.'}
          - {g: trans, good: 'Na, NH₃', bad: 'H₂, Lindlar', other: cis, how: 'Sodium in ammonia adds the hydrogens to opposite sides and stops at the alkene.'}
        prompt: |
          Which sequence turns 1-butyne into @{g}-3-hexene? Semicolons separate the steps.
        choice:
          right: NaNH₂; CH₃CH₂Br; @{good}
          wrong:
            - text: NaNH₂; CH₃CH₂Br; @{bad}
              why: That builds the right chain, but this reduction gives the @{other} alkene.
            - text: '@{good}; NaNH₂; CH₃CH₂Br'
              why: Reducing at the start leaves 1-butene, whose hydrogens are too weakly acidic for this alkylation.
            - text: NaNH₂; CH₃CH₂Br; excess H₂, Pd
              why: Ordinary palladium reduces the alkene as well, and gives hexane.
        steps:
          - title: Work back from the double bond
            text: |
              A single alkene isomer can be made by reducing the alkyne with the same skeleton, which is 3-hexyne.
          - title: Build that alkyne
            text: |
              It has $6 - 4 = 2$ more carbons than 1-butyne. NaNH₂ makes CH₃CH₂C≡C⁻, which displaces bromide from CH₃CH₂Br. This needs the triple bond, so it comes before the reduction.
          - title: Choose the reduction
            text: |
              @{how} That gives @{g}-3-hexene.
        takeaway: Use the triple bond to build the chain, and reduce it last to set the geometry.
      - id: allylic-bromides
        title: Bromination next to a double bond
        skill: 6
        kind: chain
        prompt: |
          1-Butene, CH₂=CHCH₂CH₃, is heated with NBS and a radical initiator. Ignoring stereoisomers, two main products form, and one is 3-bromo-1-butene. What is the other?
        choice:
          right: 1-Bromo-2-butene
          wrong:
            - text: 4-Bromo-1-butene
              why: That needs a primary radical on C4, which is too far from the C=C for resonance.
            - text: 2-Bromo-1-butene
              why: A hydrogen on the double bond is the hardest to remove, and C2 carries none of the allylic radical.
            - text: 1,2-Dibromobutane
              why: Addition needs a good supply of Br₂, and NBS keeps its concentration very low.
        steps:
          - title: Find the weakest C–H bond
            text: |
              C3 is next to the double bond, so losing one of its hydrogens gives an allylic radical.
          - title: Draw the radical's other resonance structure
            text: |
              The odd electron on C3 pairs with one π electron to make a C2=C3 bond. That leaves the odd electron on C1, so C1 and C3 share it.
          - title: Add bromine at each of those carbons
            text: |
              Reaction at C3 gives 3-bromo-1-butene. Reaction at C1 gives BrCH₂CH=CHCH₃, which is 1-bromo-2-butene.
        takeaway: An unsymmetrical allylic radical gives two bromides, one with its double bond moved.
      - id: lengthen-an-alkene
        title: From one alkene to a longer one
        skill: 5
        kind: chain
        prompt: |
          Order these reagents to turn 1-pentene into trans-2-hexene. Each is used once.
        figures:
          - alt: 1-Pentene, the starting material, and trans-2-hexene, the target.
            molecule: |
              C=CCCC start
              C/C=C/CCC target
        order:
          - text: Br₂
            why: The alkene has no leaving groups until bromine adds to it.
          - text: Excess NaNH₂
            why: It needs the dibromide, from which it removes two HBr and the alkyne's end proton.
          - text: CH₃I
            why: The methyl group can be attached only once there is an acetylide.
          - text: Na in liquid NH₃
            why: Reducing any earlier would remove the triple bond that the alkylation depends on.
        steps:
          - title: Compare the target with the starting material
            text: |
              The target has one more carbon and a trans double bond. Both point to 2-hexyne, made by methylating 1-pentyne.
          - title: Turn the double bond into a triple bond
            text: |
              Br₂ gives 1,2-dibromopentane. Two equivalents of NaNH₂ eliminate twice, and a third removes the end proton to give CH₃CH₂CH₂C≡C⁻.
          - title: Add the carbon and set the geometry
            text: |
              The acetylide attacks CH₃I to give 2-hexyne. Sodium metal in ammonia, a reducing agent rather than a base like NaNH₂, makes the trans alkene.
        takeaway: An alkene can be lengthened by going up to the alkyne, alkylating and coming back down.
