skills:
  - Work out what a small mutation does to a protein
  - Connect each kind of DNA damage with its repair
  - Predict the lac operon's response to sugars and inducers
  - Tell cis from trans in a partial diploid
  - Predict the effects of DNA methylation and histone acetylation
  - Follow an imprinted gene from each parent
lessons:
  - id: mutation-and-repair
    title: Mutation and Repair
    cards:
      - title: Judge a mutation by its codon
        text: |
          A base substitution is **silent** if the new codon means the same amino acid, **missense** if it means another, and **nonsense** if it is a stop (UAA, UAG or UGA).

          Adding or removing bases, other than in threes, causes a **frameshift**. The ribosome reads on in the new frame until it happens to meet a stop.

          Deleting the fourth base of AUG CCA UUA AGC gives AUG CAU UAA, so the chain ends after two amino acids.
      - title: A pathway for each kind of damage
        text: |
          In **base excision repair**, a glycosylase recognizes one kind of abnormal base and clips it out. **Nucleotide excision repair** removes a short stretch of one strand around a bulky lesion that distorts the helix.

          A break through both strands leaves no intact partner to copy. **Homologous recombination** copies the missing sequence from the sister chromatid, so it works mainly after replication. **Nonhomologous end joining** needs no template, but often loses or adds a few bases.
      - title: Which base is the wrong one
        text: |
          A copying error leaves two normal bases that do not pair. **Mismatch repair** must decide which to replace.

          *E. coli* adds methyl groups to the sequence GATC, but only some minutes after it is copied. The repair enzymes nick a strand that **lacks** these groups, remove it past the mismatch, and rebuild it from the other. If a methylated strand has A opposite an unmethylated strand's C, the C is replaced by T.
    problems:
      - id: four-small-changes
        title: Four changes to one message
        skill: 1
        prompt: |
          An mRNA's coding region begins as shown. The A of AUG is base 1.

          `AUGUACCGAGAAUGG`

          | Codons | Meaning |
          |---|---|
          | AGA, CGA | Arg |
          | GAA, GAG | Glu |
          | GUA | Val |
          | UAC | Tyr |
          | UAA, UAG, UGA | Stop |

          Match each change to its effect.
        match:
          - left: Base 6 changes from C to A
            right: Nonsense
            why: UAC becomes the stop codon UAA.
          - left: Base 7 changes from C to A
            right: Silent
            why: CGA becomes AGA, and both mean arginine.
          - left: Base 11 changes from A to U
            right: Missense
            why: GAA becomes GUA, so valine replaces glutamate.
          - left: Base 6 is lost
            right: Frameshift
            why: The second codon still reads UAC, but every later triplet is regrouped.
        steps:
          - title: Divide the message into codons
            text: |
              It reads `AUG UAC CGA GAA UGG`. Base 6 ends the second codon, base 7 begins the third, and base 11 is the middle of the fourth.
          - title: Translate each substituted codon
            text: |
              UAC to UAA turns Tyr into a stop. CGA to AGA keeps Arg. GAA to GUA turns Glu into Val.
          - title: Regroup the bases after the deletion
            text: |
              The message becomes `AUG UAC GAG AAU`, so it is out of frame from the third codon on.
        takeaway: A change at the third base is not always silent, and a change at the first sometimes is, so look up the codon.
      - id: lesion-to-pathway
        title: Four damaged molecules
        skill: 2
        prompt: |
          Match each problem in a human cell's DNA to the pathway that usually repairs it.
        match:
          - left: Ultraviolet light links two thymines
            right: Nucleotide excision repair
            why: The dimer is a bulky lesion that bends the helix.
          - left: A cytosine decays into uracil
            right: Base excision repair
            why: Uracil is a small, abnormal base with a glycosylase of its own.
          - left: Polymerase leaves an A opposite a C
            right: Mismatch repair
            why: Both bases are normal, so the cell must find the newly made strand.
          - left: X-rays cut both strands during G₁
            right: Nonhomologous end joining
            why: Before replication there is no sister chromatid to copy.
        steps:
          - title: Ask whether an intact strand remains
            text: |
              Only the X-ray damage cuts both strands. In G₁ there is no sister chromatid, so the ends are joined directly.
          - title: Ask whether any base is chemically abnormal
            text: |
              A and C are ordinary bases in the wrong pairing, which is a job for mismatch repair.
          - title: Sort the abnormal bases by their bulk
            text: |
              Uracil fits in the helix and is clipped out alone. A thymine dimer distorts it, and is removed within a longer piece.
        takeaway: The repair pathway depends on whether a base is abnormal, bulky or merely mispaired, and on whether a template remains.
      - id: which-strand-is-fixed
        title: A mismatch built in the laboratory
        skill: 2
        variants:
          - {one: 'Yes', two: 'No', key: ta, cut: 'Only strand 2 is unmethylated, so it is treated as the new strand.', res: 'Its G is removed, and the T on strand 1 directs an A into the gap.'}
          - {one: 'No', two: 'Yes', key: cg, cut: 'Only strand 1 is unmethylated, so it is treated as the new strand.', res: 'Its T is removed, and the G on strand 2 directs a C into the gap.'}
          - {one: 'No', two: 'No', key: mix, cut: 'Both strands are unmethylated, so either one may be nicked.', res: 'Molecules that lose the G end as T–A, and those that lose the T end as C–G.'}
        prompt: |
          Many copies of a DNA molecule with one mismatch are put into *E. coli*.

          | Strand | Base at the mismatch | GATC methylated |
          |---|---|---|
          | 1 | T | @{one} |
          | 2 | G | @{two} |

          What does methyl-directed mismatch repair leave at that position, before any replication?
        choice:
          pick: key
          options:
            - id: ta
              text: Almost always a T–A pair
              why: That needs strand 1 to be protected by methyl groups, and it has none.
            - id: cg
              text: Almost always a C–G pair
              why: That needs strand 2 to be kept as the template, but it is unmethylated and so can be cut.
            - id: mix
              text: T–A in some copies, C–G in others
              why: The choice is not random here, because the methylated strand is never the one that is nicked.
            - id: stay
              text: The T–G mismatch in every copy
              why: Repair can start wherever there is an unmethylated strand to nick, and this molecule has one.
        steps:
          - title: Recall how the enzymes choose a strand
            text: |
              T and G are both normal bases, so neither looks wrong. The enzymes simply nick a strand whose GATC is not methylated.
          - title: Apply that rule to this molecule
            text: |
              @{cut}
          - title: Rebuild the strand that was cut
            text: |
              @{res}
        takeaway: Mismatch repair restores the right base only if methylation marks the old strand and not the new one.
      - id: length-after-frameshift
        title: Where a shifted frame ends
        skill: 1
        kind: chain
        variants:
          - {what: deletes base 5, cut: 4, skip: 5, ins: '-', at1: 'Base 5 is the C of GCU.', read: AUG GUC ACC UGA, stop: UGA, ans: 3, before: 1}
          - {what: inserts a G between bases 6 and 7, cut: 6, skip: 6, ins: G, at1: 'The new G comes just after GCU.', read: AUG GCU GCA CCU GAC UAA, stop: UAA, ans: 5, before: 2}
          - {what: deletes base 14, cut: 13, skip: 14, ins: '-', at1: 'Base 14 is the C of ACU.', read: AUG GCU CAC CUG AUA AGC UAG, stop: UAG, ans: 6, before: 4}
        prompt: |
          A long coding region begins as shown. The A of AUG is base 1.

          ```
          AUG GCU CAC CUG ACU AAG CUA GGC
          ```

          A mutation @{what}. The stop codons are UAA, UAG and UGA. How many amino acids are in the mutant peptide, counting the initial methionine?
        number:
          answer: ans
          slips:
            - value: ans + 1
              why: That counts @{stop} as an amino acid. It only ends the chain.
            - value: before
              why: That ends the chain at the mutation. The ribosome cannot tell that the frame has shifted, and reads on.
        run:
          python: |
            s = "AUGGCUCACCUGACUAAGCUAGGC"
            s = s[:@{cut}] + "@{ins}".strip("-") + s[@{skip}:]
            print(next(k // 3 for k in range(0, len(s), 3) if s[k:k + 3] in ("UAA", "UAG", "UGA")))
        steps:
          - title: Locate the change in the message
            text: |
              @{at1} That leaves @{plural(before, "whole codon")} before the change, and moves every later base by one place.
          - title: Regroup the bases in threes
            text: |
              Starting from the same AUG, the message now reads:

              ```
              @{read}
              ```
          - title: Count the codons before the new stop
            text: |
              @{stop} was split between two codons, but is now codon @{ans + 1}. The peptide has @{ans} amino acids.
        takeaway: A frameshift usually shortens a protein, because it brings a hidden stop codon into frame.
      - id: methylcytosine-hot-spots
        title: A strain with many more hot spots
        skill: 2
        kind: chain
        prompt: |
          Losing an amino group turns cytosine into uracil, but turns 5-methylcytosine into thymine. The table gives relative rates of C-to-T mutation at the two kinds of site in bacteria.

          | Site | Wild type | Mutant |
          |---|---|---|
          | Cytosine | 1 | 15 |
          | 5-Methylcytosine | 16 | 16 |

          Other kinds of mutation are no more common in the mutant. What does it most likely lack?
        choice:
          right: A glycosylase for base excision repair
          wrong:
            - text: The enzyme that methylates cytosine
              why: That would lower the rate at the methylated sites. It would not raise the rate at the others.
            - text: The proofreading activity of its polymerase
              why: Copying errors of many kinds would then increase, at every kind of site.
            - text: A nuclease for nucleotide excision repair
              why: That pathway removes bulky lesions. Uracil is smaller than thymine and hardly distorts the helix.
        steps:
          - title: See how the damage becomes a mutation
            text: |
              Both uracil and thymine pair with A. If either is still there at replication, a C–G pair ends up as T–A.
          - title: Explain the difference in the wild type
            text: |
              Uracil does not belong in DNA, so it is easily recognized and removed. Thymine is a normal base and escapes more often, which makes methylated sites hot spots.
          - title: Find the protection that the mutant has lost
            text: |
              Only the sites that give uracil have become worse. The mutant lacks the glycosylase that clips uracil out.
        takeaway: Damage is most mutagenic when it turns one normal base into another.
  - id: the-lac-operon
    title: The lac Operon
    cards:
      - title: A brake and an accelerator
        text: |
          In *E. coli*, genes Z (β-galactosidase) and Y (permease) share one promoter, P. Gene I has its own promoter, and makes a **repressor** that sits on the operator, O. An **inducer**, made from lactose or supplied as the mimic IPTG, pulls the repressor off.

          Strong transcription also needs the activator **CAP**, which binds DNA only together with cAMP. Adenylyl cyclase makes cAMP when glucose is scarce.

          So the operon is off with no inducer, low with inducer and glucose, and high with inducer alone.
        figures:
          - alt: Along the DNA lie gene I, a gap, the CAP site, the promoter P, the operator O, and genes Z and Y.
            diagram: |
              height 60
              rect 0,0 1.4,1 "I" orange fill
              line 1.4,0.5 2.2,0.5
              rect 2.2,0 3.9,1 "CAP" gray
              rect 3.9,0 5,1 "P" gray
              rect 5,0 6.1,1 "O" gray
              rect 6.1,0 8.4,1 "Z" blue fill
              rect 8.4,0 10,1 "Y" blue fill
      - title: Four regulatory mutations
        text: |
          A normal operon is **inducible**. One that is on even without inducer is **constitutive**.

          | Allele | Defect | Operon |
          |---|---|---|
          | $I^-$ | No repressor | Constitutive |
          | $O^c$ | Repressor cannot bind | Constitutive |
          | $I^s$ | Repressor ignores inducer | Off |
          | $P^-$ | Polymerase cannot bind | Off |

          A plus sign marks a normal allele, and $Z^-$ or $Y^-$ makes no working protein.
      - title: Proteins travel, but sites do not
        text: |
          A **partial diploid** has a second copy of the region on a plasmid. Repressor diffuses to both copies, so I acts in **trans**. The promoter and operator are stretches of DNA, and control only the genes attached to them, in **cis**.

          So pool the repressors, then judge each copy separately. In $I^s\,O^+Z^-$ with $I^+O^+Z^+$, the altered repressor binds both operators and never leaves. No β-galactosidase is made, although the second copy is entirely normal.
    problems:
      - id: glucose-runs-out
        title: When the glucose is used up
        skill: 3
        prompt: |
          Wild-type *E. coli* grow with glucose, glycerol and plenty of the inducer IPTG. The glucose runs out. Put the results in order, from cause to effect.
        order:
          - text: The concentration of cAMP rises
            why: Adenylyl cyclase becomes more active when glucose is no longer being taken up.
          - text: CAP binds beside the lac promoter
            why: It can grip DNA only when it is carrying cAMP.
          - text: RNA polymerase starts there more often
            why: Bound CAP helps to hold the polymerase on this weak promoter.
          - text: Ribosomes make more β-galactosidase
            why: They need the extra mRNA to translate.
        steps:
          - title: Find what was limiting the operon
            text: |
              IPTG has already removed the repressor. Expression was low only because the activator was missing.
          - title: Follow the signal for hunger
            text: |
              With glucose gone, the cell makes cAMP, which binds CAP and lets it sit on its DNA site.
          - title: Follow the effect on the genes
            text: |
              CAP recruits RNA polymerase, and the extra transcripts are translated into enzyme.
        takeaway: Removing the repressor permits transcription, but it takes CAP with cAMP to make it strong.
      - id: weak-induction
        title: Enzyme levels in four media
        skill: 3
        kind: chain
        variants:
          - {v: [1, 20, 20, 1000], key: cya, one: 'IPTG still raises it from 1 to 20, so the repressor binds and lets go normally.', two: 'Without glucose it stays at 20, the level that the wild type has when CAP is idle.', three: 'Added cAMP restores full activity. So CAP works, and the cell is failing to make its own cAMP.'}
          - {v: [1, 20, 20, 20], key: crp, one: 'IPTG still raises it from 1 to 20, so the repressor binds and lets go normally.', two: 'Without glucose it stays at 20, the level that the wild type has when CAP is idle.', three: 'Added cAMP does not help, so the fault lies in the protein that should respond to it, CAP.'}
          - {v: [1000, 20, 1000, 1000], key: rep, one: 'It makes 1000 units with no IPTG at all, so nothing is blocking the operator.', two: 'Glucose still cuts it to 20, so control by cAMP and CAP is intact.', three: 'Added cAMP changes nothing, as in the wild type. Only the repressor is missing.'}
        prompt: |
          A mutant of *E. coli* has a defect in one protein. The table gives its β-galactosidase activity in a broth with different additions.

          | Added | Wild type | Mutant |
          |---|---|---|
          | Nothing | 1 | @{v[1]} |
          | IPTG, glucose | 20 | @{v[2]} |
          | IPTG | 1000 | @{v[3]} |
          | IPTG, cAMP | 1000 | @{v[4]} |

          What is the defect?
        choice:
          pick: key
          options:
            - id: cya
              text: It has no adenylyl cyclase
              why: That would give low activity with IPTG alone, and added cAMP would raise it. Here cAMP changes nothing.
            - id: crp
              text: It has no working CAP
              why: The mutant can reach 1000 units, which is impossible without CAP.
            - id: rep
              text: It has no working repressor
              why: It would then make the enzyme without IPTG, but it makes only 1 unit.
            - id: sup
              text: Its repressor cannot bind IPTG
              why: The operon would then stay at about 1 unit in every medium.
        steps:
          - title: Test the mutant's repressor
            text: |
              @{one}
          - title: Test its response to glucose
            text: |
              @{two}
          - title: See what supplying the signal does
            text: |
              @{three}
        takeaway: Supplying a signal rescues a mutant that cannot make it, but not one that cannot sense it.
      - id: predict-a-partial-diploid
        title: Two copies of the operon
        skill: 4
        variants:
          - {a: 'I^+\,P^+\,O^c\,Z^+\,Y^-', b: 'I^-\,P^+\,O^+\,Z^-\,Y^+', u: [1, 1, 0, 1, 0], v: [0, 1, 1, 0, 1], key: ci, pool: 'The chromosome makes normal repressor, which reaches both copies.', z: 'The only working Z is beside an operator that cannot bind repressor, so it is constitutive.', y: 'The only working Y is beside a normal operator. Repressor from the chromosome holds it off until IPTG is added.'}
          - {a: 'I^-\,P^+\,O^+\,Z^+\,Y^-', b: 'I^+\,P^+\,O^c\,Z^-\,Y^+', u: [0, 1, 1, 1, 0], v: [1, 1, 0, 0, 1], key: ic, pool: 'The plasmid makes normal repressor, which reaches both copies.', z: 'The only working Z is beside a normal operator. Repressor from the plasmid holds it off until IPTG is added.', y: 'The only working Y is beside an operator that cannot bind repressor, so it is constitutive.'}
          - {a: 'I^s\,P^+\,O^+\,Z^-\,Y^+', b: 'I^+\,P^+\,O^c\,Z^+\,Y^-', u: [2, 1, 1, 0, 1], v: [1, 1, 0, 1, 0], key: cn, pool: 'The chromosome makes a repressor that ignores IPTG. It blocks any normal operator, whatever other repressor is present.', z: 'The only working Z is beside an operator that binds neither kind of repressor, so it is constitutive.', y: 'The only working Y is beside a normal operator, so it stays off even with IPTG.'}
          - {a: 'I^-\,P^+\,O^+\,Z^+\,Y^+', b: 'I^+\,P^-\,O^c\,Z^+\,Y^-', u: [0, 1, 1, 1, 1], v: [1, 0, 0, 1, 0], key: ii, pool: 'The plasmid makes normal repressor, since gene I has a promoter of its own.', z: 'The Z on the plasmid has no working promoter, so its operator is irrelevant. The Z on the chromosome has a normal operator and is inducible.', y: 'The only working Y shares that normal operator on the chromosome, so it is inducible too.'}
        prompt: |
          A partial diploid of *E. coli* has these lac regions.

          - Chromosome: $@{a}$
          - Plasmid: $@{b}$

          It is grown without glucose, with and without IPTG. How are its working Z and Y proteins expressed?
        choice:
          pick: key
          options:
            - id: ci
              text: Z is constitutive, Y is inducible
              why: '@{key == "cn" ? "IPTG removes the normal repressor, but the altered one takes its place and keeps Y off." : key == "ii" ? "A constitutive operator does nothing when its own promoter cannot bind polymerase." : "The chromosome makes no repressor, but repressor from the plasmid binds the operator beside its Z."}'
            - id: ic
              text: Z is inducible, Y is constitutive
              why: The working Y is attached to a normal operator, and this cell does contain repressor.
            - id: cn
              text: Z is constitutive, Y is never on
              why: The working Y has a good promoter, and all the repressor in this cell responds to IPTG.
            - id: ii
              text: Both Z and Y are inducible
              why: A normal operator on one copy cannot control the other, where a working gene is transcribed past a faulty operator.
        verify: 'rep = max(u[1], v[1]); on(c, g, ind) = c[2] == 1 and c[g] == 1 and (c[3] == 0 or rep <= ind); st(g) = (on(u, g, 0) or on(v, g, 0)) ? "c" : (on(u, g, 1) or on(v, g, 1)) ? "i" : "n"; answer == concat(st(4), st(5))'
        steps:
          - title: Pool the repressors
            text: |
              @{pool}
          - title: See what controls each working Z
            text: |
              @{z}
          - title: See what controls each working Y
            text: |
              @{y}
        takeaway: Repressors are shared by the whole cell, but each promoter and operator controls only its own copy.
      - id: name-the-lac-mutation
        title: An unknown regulatory mutation
        skill: 4
        kind: chain
        variants:
          - {r: [Always on, Inducible, Inducible], key: im, one: 'It is on without inducer, so either the repressor or its operator has failed.', two: 'Adding a normal region restores control of the Z that is attached to m. The normal copy supplies something that diffuses.', res: 'What is missing is a protein, so m is a recessive loss of the repressor.'}
          - {r: [Always on, Always on, Inducible], key: oc, one: 'It is on without inducer, so either the repressor or its operator has failed.', two: 'A normal region does not restore control of the Z that is attached to m, and m has no effect on the other copy.', res: 'So m acts only in cis, as a faulty operator does.'}
          - {r: [Never on, Never on, Never on], key: is, one: 'It cannot be induced, so either the promoter has failed or the repressor never lets go.', two: 'It also shuts down the Z on the other, normal copy, so it makes something that diffuses.', res: 'So m is dominant and acts in trans, as a repressor that ignores inducer does.'}
          - {r: [Never on, Never on, Inducible], key: pm, one: 'It cannot be induced, so either the promoter has failed or the repressor never lets go.', two: 'The Z that is attached to m stays off, while the Z on the other copy behaves normally.', res: 'So m acts only in cis, as a faulty promoter does.'}
        prompt: |
          A mutation, m, alters control of the lac operon. Partial diploids are made with a plasmid whose regulatory genes and sites are all normal. There is no glucose.

          | Chromosome | Plasmid | Enzyme Z |
          |---|---|---|
          | m, Z⁺ | None | @{r[1]} |
          | m, Z⁺ | Z⁻ | @{r[2]} |
          | m, Z⁻ | Z⁺ | @{r[3]} |

          What does m do?
        choice:
          pick: key
          options:
            - id: im
              text: It stops repressor from being made
              why: Repressor from the plasmid would then make both partial diploids inducible.
            - id: oc
              text: It stops the operator from binding repressor
              why: A Z attached to such an operator would be always on, even with the plasmid present.
            - id: is
              text: It stops the repressor from binding inducer
              why: That repressor would diffuse to the plasmid and keep its Z off too.
            - id: pm
              text: It stops the promoter from binding polymerase
              why: '@{key == "is" ? "A dead promoter silences only its own copy, but the Z on the plasmid is off too." : "That would prevent expression, but this mutant is always on."}'
        steps:
          - title: Use the mutant alone to narrow the choices
            text: |
              @{one}
          - title: Ask whether the two copies affect each other
            text: |
              @{two}
          - title: Decide between a protein and a DNA site
            text: |
              @{res}
        takeaway: A mutation that affects only the genes attached to it marks a DNA site, not a protein.
      - id: fold-induction
        title: Changing two things in the medium
        skill: 4
        kind: chain
        variants:
          - {H: 1000, L: 50, n: 2}
          - {H: 1200, L: 40, n: 3}
          - {H: 900, L: 60, n: 4}
        prompt: |
          In a simple model, each unrepressed $Z^+$ gene gives @{H} units of enzyme without glucose and @{L} units with it. A repressed one gives none. A strain has $I^-\,O^c\,Z^+$ on its one chromosome, and @{n} copies of a plasmid with $I^+O^+Z^+$. All promoters are normal.

          It is moved from glucose without IPTG to glycerol with plenty of IPTG. By what factor does its steady level of enzyme rise?
        number:
          answer: (n + 1) * H / L
          slips:
            - value: H / L
              why: That allows only for removing glucose. The plasmid copies were repressed, since the faulty operator acts only in cis.
            - value: n + 1
              why: That counts only the extra copies. A constitutive operon still needs CAP, so glucose was holding it down.
            - value: n * H / L
              why: That leaves out the chromosome's copy, which stays on in the new medium.
        verify: 'near(answer * sumOf(f(x) = x == 0 ? L : 0, 0, n), sumOf(g(x) = H, 0, n))'
        steps:
          - title: Find which copies are on in the old medium
            text: |
              The plasmids make repressor, which shuts their own normal operators. It cannot bind $O^c$, so only the chromosome's copy is on. With glucose present, that gives @{L} units.
          - title: Find which copies are on in the new medium
            text: |
              IPTG frees the @{n} plasmid copies, and without glucose CAP activates all @{n + 1}.
              $$@{n + 1} \times @{H} = @{(n + 1) * H}$$
          - title: Compare the two levels
            text: |
              The enzyme rises by a factor of
              $$\frac{@{(n + 1) * H}}{@{L}} = @{(n + 1) * H / L}$$
        takeaway: A constitutive operator frees its own copy from the repressor, but not from the effect of glucose.
  - id: marks-and-imprints
    title: Marks and Imprints
    cards:
      - title: Open and closed chromatin
        text: |
          Acetyl groups on histones weaken their positive charge and loosen chromatin, which favors transcription. **Histone deacetylases** (HDACs) remove these groups.

          **Methylation** of cytosines in a promoter's CG sequences usually silences it. Proteins bind the methyl groups and bring in HDACs, and the methyl groups can also keep activators away directly.

          Neither mark changes the base sequence, so a silenced gene can be woken. If blocking one mark's enzyme raises expression, that mark was helping to keep the gene off.
      - title: Copying a mark
        text: |
          A new DNA strand is made without methyl groups. A **maintenance methyltransferase** finds sites where only the old strand is methylated, and marks the new strand to match. It ignores sites where neither strand is marked.

          If this enzyme is blocked, the old strands keep their marks but are diluted by new ones. Starting from full methylation, two rounds of replication leave
          $$\frac12 \times \frac12 = 25\%$$
          of the strands marked.
      - title: Some genes remember their parent
        text: |
          An **imprinted** gene is expressed from only the mother's copy or only the father's. In mice, the growth gene *Igf2* is expressed from the father's. A pup that gets a broken allele from its father is small, but one that gets it from its mother is normal.

          The marks are erased in the germ line and reset according to that individual's own sex. So only the **most recent** parent matters: a small female's pups are all normal, if their father carries no broken allele.
    problems:
      - id: silencing-chain
        title: How a promoter is shut down
        skill: 5
        kind: recall
        prompt: |
          In a tumor, DNA methylation silences a gene by way of its histones. Put the events in order, from cause to effect.
        order:
          - text: Cytosines in the promoter gain methyl groups
            why: This is the mark that the other proteins respond to.
          - text: A protein that reads the DNA mark binds
            why: It has no site to bind until the cytosines are methylated.
          - text: Nearby histones lose acetyl groups
            why: The bound protein brings a deacetylase to this spot.
          - text: The nucleosomes pack more tightly
            why: Histones that have regained their positive charge hold DNA and each other more firmly.
          - text: RNA polymerase is kept from the promoter
            why: The compact chromatin hides the sites that it and its helpers need.
        steps:
          - title: Separate the mark from its reader
            text: |
              A methyltransferase writes the mark on the DNA, and a methyl-binding protein then recognizes it.
          - title: Pass the signal from DNA to histones
            text: |
              The reader recruits a histone deacetylase, which strips acetyl groups from the nucleosomes around it.
          - title: Connect the histones to transcription
            text: |
              Deacetylated chromatin closes up, so the transcription machinery cannot assemble.
        takeaway: Methylated DNA can silence a gene by recruiting enzymes that close its chromatin.
      - id: active-imprinted-copies
        title: Four errors on chromosome 15
        skill: 6
        prompt: |
          Two genes lie in one region of chromosome 15. In neurons, SNRPN is expressed only from a paternal copy, and UBE3A only from a maternal copy. Match each error to the numbers of **active** copies in a neuron.
        match:
          - left: The paternal region is deleted
            right: SNRPN 0, UBE3A 1
            why: One maternal copy remains, and it expresses only UBE3A.
          - left: The maternal region is deleted
            right: SNRPN 1, UBE3A 0
            why: One paternal copy remains, and it expresses only SNRPN.
          - left: Both chromosomes come from the mother
            right: SNRPN 0, UBE3A 2
            why: No DNA is missing, but both copies carry the maternal imprint.
          - left: The egg's copy carries a paternal imprint
            right: SNRPN 2, UBE3A 0
            why: The cell reads the mark, not the true origin, so both copies act as paternal.
        steps:
          - title: Say what each kind of copy contributes
            text: |
              A copy with a paternal imprint gives one active SNRPN. A copy with a maternal imprint gives one active UBE3A.
          - title: Work out the deletions
            text: |
              Each leaves one copy from the other parent. Its silent gene stays silent, and cannot cover for the one that was lost.
          - title: Work out the errors that keep two copies
            text: |
              Two maternal chromosomes give two active UBE3A and no SNRPN. A wrongly marked egg with a normal sperm gives two paternal imprints, and so the reverse.
        takeaway: For an imprinted gene, count the copies with the right parental mark, not the copies that are present.
      - id: two-drugs-one-gene
        title: Two drugs and a silent gene
        skill: 5
        kind: chain
        variants:
          - {v: [1, 12, 1, 60], key: both, m: 'Drug M alone raises it from 1 to 12, so methylation is helping to silence the gene.', h: 'Drug H does nothing alone, but added to M it raises expression from 12 to 60.', res: 'Deacetylation also holds the gene down, but relieving it helps only after the methylation has gone.'}
          - {v: [1, 1, 55, 55], key: hd, m: 'Drug M changes nothing, whether or not H is present.', h: 'Drug H raises expression from 1 to 55 by itself.', res: 'Only deacetylation is shown to be holding this gene down.'}
          - {v: [1, 58, 1, 58], key: me, m: 'Drug M alone raises it from 1 to 58, so methylation is helping to silence the gene.', h: 'Drug H changes nothing, whether or not M is present.', res: 'Only methylation is shown to be holding this gene down.'}
        prompt: |
          Dividing tumor cells are treated with drug M, which blocks DNA methyltransferases, and drug H, which blocks histone deacetylases. The graph shows the mRNA from one gene. Assume that the drugs act directly on this gene's chromatin. What do the data show to be limiting its expression?
        figures:
          - alt: Relative mRNA is @{v[1]} with no drug, @{v[2]} with M, @{v[3]} with H and @{v[4]} with both.
            plot: |
              categories "No drug" "M" "H" "M and H"
              y 0..70 "Relative mRNA" step=10
              axes height=140
              bars @{v[1]} @{v[2]} @{v[3]} @{v[4]} values
        choice:
          pick: key
          options:
            - id: both
              text: Both DNA methylation and deacetylation
              why: Both drugs together would then do more than either alone, but one drug gives the whole effect.
            - id: hd
              text: Deacetylation, but not DNA methylation
              why: Drug M raises expression by itself, so methylation does matter.
            - id: me
              text: DNA methylation, but not deacetylation
              why: Adding H to M raises expression from @{v[2]} to @{v[4]}, so deacetylation does matter.
            - id: ac
              text: Too many acetyl groups on its histones
              why: Drug H makes acetyl groups build up, and it never lowers expression here.
        verify: 'm = v[4] > 2 * v[3]; h = v[4] > 2 * v[2]; answer == (m ? (h ? "both" : "me") : "hd")'
        steps:
          - title: Compare expression with and without methylation
            text: |
              @{m}
          - title: Test the deacetylase inhibitor in both backgrounds
            text: |
              @{h}
          - title: Decide which marks matter
            text: |
              A process is limiting if blocking it raises expression in either background. @{res}
        takeaway: A drug that does nothing alone may still reveal a second lock once the first has been opened.
      - id: leaky-maintenance
        title: Marks that are not always copied
        skill: 5
        kind: chain
        variants:
          - {p: 80, n: 3}
          - {p: 60, n: 2}
          - {p: 20, n: 3}
        let:
          k: (100 + p) / 200
        prompt: |
          A promoter site starts out methylated on every DNA strand in a culture. A drug weakens maintenance methylation, so a new strand is marked only @{p}% of the time when its template is marked, and never otherwise. Old strands keep their marks. What percentage of all **strands** are marked after @{n} rounds of replication?
        number:
          answer: 100 * k^n
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * (p / 100)^n
              why: That puts every strand at risk in each round. The old strands, half of the total, keep their marks.
            - value: 100 / 2^n
              why: That counts only the original strands, as if maintenance had stopped completely.
            - value: 100 * k
              why: That is the share after one round. Each later round dilutes the marks again.
        verify: 'v = iterate(f(x) = x + [x[1] * p / 100, x[2] + x[1] * (1 - p / 100)], [2, 0], n); near(answer / 100, v[1] / sum(v))'
        steps:
          - title: Follow 100 marked strands through one round
            text: |
              All 100 keep their marks, and @{p} of their 100 new partners gain one. So @{100 + p} of 200 strands are marked.
          - title: Turn that into a factor for every round
            text: |
              Unmarked templates add no marks. In each round the marked strands grow by a factor of @{1 + p / 100} while all strands double, so their share is multiplied by
              $$\frac{@{1 + p / 100}}{2} = @{k}$$
          - title: Apply it for all the rounds
            text: |
              Starting from full methylation, the share is
              $$@{k}^@{n} = @{fix(100 * k^n, 1)}\%$$
        takeaway: Methylation can fade without being removed, because each replication dilutes the marks that are not copied.
      - id: imprint-down-the-family
        title: A silent mutation in later generations
        skill: 6
        kind: chain
        variants:
          - {who: his daughter's son, path: [0, 1], key: quarter, last: 'The boy gets his active copy from his mother, so he is affected if she gives him the mutation.', steps1: 'It must pass from the man to his daughter, and from her to her son.', n: 2, res: 'It then arrives with a maternal mark, so the risk is 1/4.'}
          - {who: his son's daughter, path: [0, 0], key: zero, last: 'The girl could get the mutation only from her father, and a paternal copy is silent anyway.', steps1: 'It must pass from the man to his son, and from him to his daughter.', n: 2, res: 'Even then her active copy is the normal one from her mother, so the risk is 0.'}
          - {who: his son's daughter's son, path: [0, 0, 1], key: eighth, last: 'The boy gets his active copy from his mother, so he is affected if she gives him the mutation.', steps1: 'It must pass from the man to his son, then to the granddaughter, and then to her son.', n: 3, res: 'Its earlier passages through males are forgotten, so the risk is 1/8.'}
        prompt: |
          Neurons express only the **maternal** copy of UBE3A, and Angelman syndrome results if that copy does not work. A healthy man is heterozygous for a null mutation in this autosomal gene. Nobody who marries into his family carries one. With no other information, what is the probability that **@{who}** has the syndrome from this mutation?
        choice:
          pick: key
          shuffle: false
          options:
            - id: zero
              text: $0$
              why: The mutation is silent when a man passes it on, but the imprint is reset when it passes through a woman.
            - id: eighth
              text: $1/8$
              why: '@{key == "zero" ? "No share of these children is affected, because the mutation can reach them only through a father." : "That halves the risk once too often. The sex of the child is given, and makes no difference."}'
            - id: quarter
              text: $1/4$
              why: '@{key == "zero" ? "That is the chance of carrying the mutation. It would be on the paternal copy, which is not used." : "That allows for two transmissions, and there are three."}'
            - id: half
              text: $1/2$
              why: That is the risk when the child's mother is known to carry the mutation.
        verify: 'risk = path[count(path)] * binomialPmf(0, count(path), 0.5); near(risk, answer == "zero" ? 0 : answer == "eighth" ? 0.125 : answer == "quarter" ? 0.25 : 0.5)'
        steps:
          - title: Look at the last parent in the line
            text: |
              Imprints are reset in every generation. @{last}
          - title: Find the chance of inheriting the mutation
            text: |
              @{steps1} Imprinting does not alter segregation.
              $$\left(\frac12\right)^@{n} = \frac{1}{@{2^n}}$$
          - title: Combine inheritance with expression
            text: |
              @{res}
        takeaway: Every generation affects whether an imprinted allele is inherited, but only the last decides whether it is expressed.
