skills:
  - Explain DNA replication from strand structure and the enzymes involved
  - Derive a mature mRNA from a template by transcription and splicing
  - Translate codons and predict the effect of a mutation
  - Predict expression from operons, transcription factors and epigenetic marks
  - Explain how viruses and horizontal gene transfer change a genome
  - Interpret results from PCR, gels, sequencing and bacterial transformation
lessons:
  - id: replication-transcription
    title: Replication and Transcription
    cards:
      - title: Copying both strands
        text: |
          Replication is **semiconservative**: each new helix keeps one old strand. **Helicase** separates the strands, **topoisomerase** relieves the twisting ahead of the fork, and **primase** lays down short RNA primers.

          **DNA polymerase** adds nucleotides only to a 3′ end. So it builds 5′ to 3′ while moving along its template from 3′ to 5′. On one template that leads toward the fork, giving a continuous **leading strand**. On the other it leads away, so the **lagging strand** is made in short fragments that **ligase** joins.
      - title: From template to transcript
        text: |
          **RNA polymerase** starts at a promoter and reads one strand, the **template**, from 3′ to 5′. The RNA grows from 5′ to 3′, so it matches the other, **coding** strand, with U in place of T.

          The template 3′-TTGCA-5′ gives the RNA 5′-AACGU-3′. Either strand of a chromosome can be the template for a given gene. The direction in which the polymerase travels settles which.
      - title: Finishing a eukaryotic mRNA
        text: |
          Before it leaves the nucleus, a transcript gains a **5′ cap** and a **poly-A tail**, which protect it. Its **introns** are cut out and its **exons** are joined. The gene below gives $100 + 250 = 350$ nucleotides of exon, plus the tail.

          In **alternative splicing**, different cells keep different exons, so one gene can code for several proteins. A mutation at a splice site can leave an intron in or cause an exon to be skipped.
        figures:
          - alt: A transcript has an exon of 100 nucleotides, an intron of 600 and an exon of 250.
            diagram: |
              height 80
              rect 0,0 2,1 "100" blue fill
              line 2,0.5 6.5,0.5 "600" above
              rect 6.5,0 9.5,1 "250" blue fill
              text 1,-0.5 "Exon"
              text 4.25,-0.5 "Intron"
              text 8,-0.5 "Exon"
    problems:
      - id: replication-failures
        title: Four stalled replication mixtures
        skill: 1
        prompt: |
          Four test tubes hold circular DNA and all that is needed to replicate it, except that each lacks one enzyme. Match each result to the missing enzyme.
        match:
          - left: The two strands never come apart
            right: Helicase
            why: It breaks the hydrogen bonds between the strands.
          - left: Strands part, but nothing is laid on them
            right: Primase
            why: Without an RNA primer, DNA polymerase has no 3′ end to extend.
          - left: Short RNAs form but are not extended
            right: DNA polymerase
            why: It is the enzyme that adds DNA nucleotides to a primer.
          - left: Forks stall as the DNA ahead overwinds
            right: Topoisomerase
            why: It cuts and rejoins the DNA ahead of a fork to release the twist.
        steps:
          - title: List what must happen to start a strand
            text: |
              The helix is opened by helicase, a primer is made by primase, and the primer is extended by DNA polymerase.
          - title: See how far each tube gets
            text: |
              A tube stops just before the job of its missing enzyme: unopened, opened but bare, or primed but not extended.
          - title: Explain the tube that starts and then stalls
            text: |
              Unwinding one part of a circle winds the rest tighter. Without topoisomerase, that strain stops the fork.
        takeaway: The last step that succeeds tells you which enzyme should have acted next.
      - id: mature-mrna-length
        title: The length of a spliced message
        skill: 2
        variants:
          - {ex: [150, 210, 90, 420], skip: 3, tail: 200}
          - {ex: [120, 180, 240, 510], skip: 2, tail: 150}
          - {ex: [200, 135, 300, 365], skip: 3, tail: 220}
        prompt: |
          The figure gives the lengths, in nucleotides, of the four exons (boxes) and three introns (lines) of a primary transcript. Muscle cells skip exon @{skip} when they splice it, and add a poly-A tail of @{tail} nucleotides. Ignoring the cap, how long is their mature mRNA?
        figures:
          - alt: Exons 1 to 4 are @{ex[1]}, @{ex[2]}, @{ex[3]} and @{ex[4]} nucleotides long. The introns between them are 500, 800 and 600.
            diagram: |
              height 80
              rect 0,0 1.5,1 "@{ex[1]}" blue fill
              line 1.5,0.5 3,0.5 "500" above
              rect 3,0 4.5,1 "@{ex[2]}" blue fill
              line 4.5,0.5 6,0.5 "800" above
              rect 6,0 7.5,1 "@{ex[3]}" blue fill
              line 7.5,0.5 9,0.5 "600" above
              rect 9,0 10.5,1 "@{ex[4]}" blue fill
              text 0.75,-0.5 "1"
              text 3.75,-0.5 "2"
              text 6.75,-0.5 "3"
              text 9.75,-0.5 "4"
        number:
          answer: sum(ex) - ex[skip] + tail
          unit: nucleotides
          slips:
            - value: sum(ex) - ex[skip]
              why: That leaves out the tail. It is not coded in the gene, but it is part of the mature mRNA.
            - value: sum(ex) + tail
              why: That keeps all four exons. Muscle cells remove exon @{skip} along with the introns beside it.
        verify: 'answer - tail == sumOf(f(k) = k == skip ? 0 : ex[k], 1, 4)'
        steps:
          - title: Decide what is cut out
            text: |
              All three introns go. In muscle, exon @{skip} goes with them.
          - title: Join what is left
            text: |
              Exons 1, @{5 - skip} and 4 remain.
              $$@{ex[1]} + @{ex[5 - skip]} + @{ex[4]} = @{sum(ex) - ex[skip]}$$
          - title: Finish the 3′ end
            text: |
              An enzyme adds the tail after transcription, giving $@{sum(ex) - ex[skip]} + @{tail} = @{sum(ex) - ex[skip] + tail}$ nucleotides.
        takeaway: A mature mRNA is the exons that the cell keeps, plus a cap and a tail.
      - id: which-strand-is-read
        title: Transcribing from a double helix
        skill: 2
        kind: chain
        variants:
          - {top: GATTCC, bot: CTAAGG, dir: right to left, tpl: upper, read: CCTTAG, rna: GGAAUC, back: CUAAGG, oth: GAUUCC, copy: CCUUAG}
          - {top: TGCAAC, bot: ACGTTG, dir: left to right, tpl: lower, read: ACGTTG, rna: UGCAAC, back: CAACGU, oth: GUUGCA, copy: ACGUUG}
          - {top: CAGTTA, bot: GTCAAT, dir: right to left, tpl: upper, read: ATTGAC, rna: UAACUG, back: GUCAAU, oth: CAGUUA, copy: AUUGAC}
        prompt: |
          RNA polymerase moves from **@{dir}** through this part of a gene.

          ```
          5'-@{top}-3'
          3'-@{bot}-5'
          ```

          Which RNA does it make?
        choice:
          right: 5′-@{rna}-3′
          wrong:
            - text: 5′-@{oth}-3′
              why: That uses the other strand as the template, which would need the polymerase to travel the opposite way.
            - text: 5′-@{back}-3′
              why: Those are the right bases written backward. The nucleotide that is laid down earliest is the 5′ end.
            - text: 5′-@{copy}-3′
              why: That repeats the template's bases in the order read. The RNA is complementary to them.
        steps:
          - title: Use the direction to choose the template
            text: |
              The polymerase reads from 3′ to 5′. Going from @{dir}, that is true of the @{tpl} strand.
          - title: List the bases in the order read
            text: |
              Starting from that strand's 3′ end, they are 3′-@{read}-5′.
          - title: Pair each with an RNA base
            text: |
              The RNA grows from its 5′ end and uses U opposite A, giving 5′-@{rna}-3′.
        takeaway: The template is whichever strand runs 3′ to 5′ in the direction that the polymerase moves.
      - id: fork-without-ligase
        title: A fork with one enzyme blocked
        skill: 1
        kind: chain
        variants:
          - {pe: 3′, qe: 5′, lead: P, lag: Q}
          - {pe: 5′, qe: 3′, lead: Q, lag: P}
        prompt: |
          The figure shows the two template strands, P and Q, at a replication fork. A drug blocks DNA ligase as the fork moves on. Where will many short pieces of new DNA build up, and why?
        figures:
          - alt: A fork opens toward the right. At the left, the separated end of template P is its @{pe} end, and the separated end of template Q is its @{qe} end.
            diagram: |
              height 140
              line 0,3 4,3 6,1.75 9.5,1.75 blue thick
              line 0,0 4,0 6,1.25 9.5,1.25 orange thick
              text -0.5,3 "@{pe}"
              text -0.5,0 "@{qe}"
              text 2,3.5 "P"
              text 2,-0.5 "Q"
              arrow 6.3,2.5 9,2.5 "Fork moves" mid above
        choice:
          right: On @{lag}, where new DNA grows away from the fork
          wrong:
            - text: On @{lead}, where new DNA grows away from the fork
              why: That has polymerase read its template from 5′ to 3′. It reads from 3′ to 5′, which on @{lead} leads toward the fork.
            - text: On @{lag}, where new DNA grows toward the fork
              why: Growth toward the fork on @{lag} would mean adding to a 5′ end, which polymerase cannot do.
            - text: On @{lead}, where new DNA grows toward the fork
              why: New DNA does grow that way on @{lead}, but it can then follow the fork in one piece.
        steps:
          - title: Find which way polymerase travels on each template
            text: |
              It moves from a template's 3′ end toward its 5′ end. On @{lead} that is to the right, toward the fork. On @{lag} it is to the left.
          - title: Decide which strand must keep restarting
            text: |
              On @{lag}, the fork keeps exposing template behind the polymerase. Each new stretch needs a new primer and becomes a separate fragment.
          - title: Remove the enzyme that joins them
            text: |
              Ligase normally seals the gaps in the backbone. Without it, the fragments on @{lag} stay short.
        takeaway: The lagging strand is made in pieces because polymerase can extend only a 3′ end.
      - id: density-bands
        title: Heavy and light DNA
        skill: 1
        kind: chain
        variants:
          - {n: 3}
          - {n: 2}
          - {n: 4}
        let:
          h: 200 / 2^n
        prompt: |
          Bacteria whose DNA contains only heavy nitrogen (¹⁵N) are moved to a medium with only light nitrogen (¹⁴N), where they replicate their DNA @{n} times. The double helices are then separated by density into heavy, intermediate and light. What does semiconservative replication predict?
        choice:
          show: '@{it[1] > 0 ? it[1] : it[2]}% @{it[1] > 0 ? "heavy" : "intermediate"} and the rest light'
          right: {value: '[0, h]'}
          wrong:
            - value: '[h / 2, 0]'
              why: That is the conservative model, in which the original helix stays together.
            - value: '[0, h / 2]'
              why: That is the share of single strands that are heavy. Each one makes a whole helix intermediate.
            - value: '[h, 0]'
              why: That share of the helices does contain ¹⁵N, but each pairs one heavy strand with a light one.
        verify: 'v = iterate(f(x) = [0, 2 * x[1] + x[2], x[2] + 2 * x[3]], [1, 0, 0], n); answer[1] == v[1] and near(answer[2], 100 * v[2] / sum(v))'
        steps:
          - title: Count the helices that come from one original
            text: |
              Each round doubles the number, giving $2^@{n} = @{2^n}$.
          - title: Follow the two heavy strands
            text: |
              They part in the first round and are never destroyed. Every new strand is light, so exactly 2 helices are one heavy strand with one light, and none is fully heavy.
          - title: Find their share
            text: |
              The intermediate helices make up
              $$\frac{2}{@{2^n}} = @{h}\%$$
              All the others have two light strands.
        takeaway: The two original strands persist in two hybrid helices, however many rounds follow.
      - id: splice-site-diagnosis
        title: A message of the wrong size
        skill: 2
        kind: chain
        variants:
          - {len: 1010, key: keep, res: 'That is exactly the length of intron 1, so this intron has been left in'}
          - {len: 720, key: skip, res: 'That is exactly the length of exon 2, so this exon has been cut out with the introns on either side'}
        prompt: |
          The table shows the parts of a gene's transcript, in order. A patient has a single base substitution in this gene. Without its cap and tail, mature mRNA from the mutant allele is @{len} nucleotides long.

          | Part | Nucleotides |
          |---|---|
          | Exon 1 | 300 |
          | Intron 1 | 110 |
          | Exon 2 | 180 |
          | Intron 2 | 450 |
          | Exon 3 | 420 |

          What has the substitution most likely done?
        choice:
          pick: key
          options:
            - id: keep
              text: Kept intron 1 from being removed
              why: A retained intron makes the message longer than the normal 900 nucleotides, and this one is shorter.
            - id: skip
              text: Caused exon 2 to be spliced out
              why: Losing an exon makes the message shorter than the normal 900 nucleotides, and this one is longer.
            - id: stop
              text: '@{len < 900 ? "Created an early stop codon" : "Destroyed the normal stop codon"}'
              why: Stop codons end translation, not transcription. That would change the length of the protein, not of the mRNA.
            - id: two
              text: Kept intron 2 from being removed
              why: That would add 450 nucleotides to the normal 900, giving 1350.
        verify: 'len == 300 + 420 + (answer == "skip" ? 0 : 180) + (answer == "keep" ? 110 : 0) + (answer == "two" ? 450 : 0)'
        steps:
          - title: Find the normal length
            text: |
              A mature mRNA keeps only the exons: $300 + 180 + 420 = 900$ nucleotides.
          - title: Ask how one base could change that
            text: |
              A substitution adds and removes nothing by itself. But if it spoils a sequence that the splicing machinery recognizes, a whole segment is handled wrongly.
          - title: Match the difference to a segment
            text: |
              The patient's mRNA is @{abs(len - 900)} nucleotides too @{len > 900 ? "long" : "short"}. @{res}.
        takeaway: When a point mutation changes the length of an mRNA, suspect splicing.
      - id: human-gene-in-bacteria
        title: A human gene in a bacterium
        skill: 2
        kind: chain
        prompt: |
          Researchers put two versions of a human gene into bacteria, each behind the same bacterial promoter. One was cut from a chromosome. The other is a DNA copy of the gene's mRNA, taken from the cytoplasm.

          | Version | RNA made (nucleotides) | Working protein |
          |---|---|---|
          | From chromosome | 3400 | No |
          | From mRNA | 900 | Yes |

          Why does only one version give a working protein?
        choice:
          right: Bacteria cannot remove introns from the longer RNA
          wrong:
            - text: Bacteria cannot transcribe human chromosomal DNA
              why: They made a 3400-nucleotide RNA from it, so transcription worked.
            - text: Bacteria read human codons as different amino acids
              why: The copy of the mRNA has human codons too, and it gives a working protein.
            - text: Bacteria cannot put a 5′ cap on the longer RNA
              why: They cap neither RNA, and their ribosomes need no cap, so this cannot explain the difference.
        steps:
          - title: Find which stages succeed
            text: |
              Both versions are transcribed. One is also translated correctly, so bacteria use the same genetic code.
          - title: Account for the difference in length
            text: |
              Cytoplasmic mRNA has already been spliced. The extra $3400 - 900 = 2500$ nucleotides from the chromosomal version are introns.
          - title: Predict what a ribosome does with them
            text: |
              Bacteria have no spliceosomes, so their ribosomes read straight into an intron. They add wrong amino acids or meet a stop codon.
        takeaway: Bacteria share our genetic code but not our splicing, so they need a gene without introns.
  - id: translation-regulation
    title: Mutations and Regulation
    cards:
      - title: Reading in threes
        text: |
          A ribosome starts at AUG and reads the mRNA from 5′ to 3′, one three-base **codon** at a time. A stop codon ends the chain and adds no amino acid. So AUG-UUU-UGA gives just Met–Phe.

          A substitution may be **silent** (same amino acid), **missense** (a different one) or **nonsense** (a stop). Adding or removing bases shifts the **reading frame** and garbles every later codon, unless the net change is a multiple of three.
      - title: Operons
        text: |
          In bacteria, related genes often share one promoter. A **repressor** protein bound to the **operator**, a stretch of DNA, blocks their transcription.

          In an **inducible** operon, such as *lac*, a food molecule pulls the repressor off. In a **repressible** one, such as *trp*, the pathway's product helps the repressor bind.

          A repressor diffuses, so it can act on any copy of its operator in the cell. An operator controls only the genes attached to it.
      - title: Control in eukaryotes
        text: |
          **Transcription factors** bind DNA: activators at **enhancers** raise transcription, and repressors at **silencers** lower it. Cells with the same genes differ because they hold different factors.

          **Epigenetic** marks change access without changing the sequence. Methyl groups on a promoter's DNA usually silence it, while acetyl groups on histones loosen the chromatin.

          Control continues after transcription. Small RNAs can destroy an mRNA or block its translation, and proteins can be broken down. To find the level of control, look for the earliest quantity that changes.
    problems:
      - id: classify-substitution
        title: One base changed in a template
        skill: 3
        kind: chain
        variants:
          - {mut: TAC ATT CTT ACC, n: 2, old: UAU, new: UAA, key: stop, res: 'UAU means Tyr, but UAA is a stop codon. The ribosome releases the chain after Met'}
          - {mut: TAC ATA CTC ACC, n: 3, old: GAA, new: GAG, key: same, res: 'GAA and GAG both mean Glu, so the mutation is silent'}
          - {mut: TAC ATA CTT ACA, n: 4, old: UGG, new: UGU, key: swap, res: 'UGG means Trp and UGU means Cys, so that one amino acid is replaced'}
        prompt: |
          The **template** strand at the start of a long coding sequence is shown, with a mutant form below it.

          ```
          3'-TAC ATA CTT ACC...-5'
          3'-@{mut}...-5'
          ```

          | mRNA codons | Meaning |
          |---|---|
          | AUG | Met |
          | GAA, GAG | Glu |
          | UAU, UAC | Tyr |
          | UGU, UGC | Cys |
          | UGG | Trp |
          | UAA, UAG, UGA | Stop |

          How does the mutation affect the polypeptide?
        choice:
          pick: key
          options:
            - id: stop
              text: It ends much too early
              why: That needs a new stop codon in the mRNA, and @{new} codes for an amino acid.
            - id: same
              text: It is not changed at all
              why: That needs the old and new codons to mean the same thing, and @{old} and @{new} do not.
            - id: swap
              text: One amino acid is replaced
              why: Not every substitution replaces an amino acid. Look up what @{new} means.
            - id: frame
              text: All later amino acids differ
              why: That is a frameshift, which needs bases to be added or lost. Here one is only exchanged.
        steps:
          - title: Find the triplet that differs
            text: |
              The strands are the same length and differ only in triplet @{n}, so the reading frame is intact.
          - title: Transcribe both forms of it
            text: |
              The table is for mRNA, so take the complement of the template. The codon changes from @{old} to @{new}.
          - title: Translate both codons
            text: |
              @{res}.
        takeaway: Turn a template into mRNA codons before you judge a mutation.
      - id: nonsense-length
        title: How much of a protein is lost
        skill: 3
        variants:
          - {L: 903, pos: 361}
          - {L: 1203, pos: 452}
          - {L: 666, pos: 117}
        let:
          full: L / 3 - 1
          k: ceil(pos / 3)
        prompt: |
          The coding region of an mRNA is @{L} nucleotides long, from the A of its start codon (position 1) through the end of its stop codon. A substitution turns the codon that includes position @{pos} into a stop codon. How many amino acids shorter than normal is the polypeptide?
        number:
          answer: full - (k - 1)
          unit: amino acids
          slips:
            - value: k - 1
              why: That is the length of the mutant polypeptide, not the number of amino acids lost.
            - value: full - k + 2
              why: That counts the normal stop codon as an amino acid.
            - value: full - k
              why: That keeps an amino acid for codon @{k}, which is now a stop.
        verify: answer == countOf(f(x) = 3 * x >= pos and 3 * x < L, 1, L)
        steps:
          - title: Find the normal length
            text: |
              There are $@{L}/3 = @{L / 3}$ codons. The last is a stop, so the polypeptide has @{full} amino acids.
          - title: Find the codon that was changed
            text: |
              Codon @{k} covers positions @{3 * k - 2} to @{3 * k}, which includes @{pos}. Only the @{k - 1} codons before it are translated.
          - title: Compare the two lengths
            text: |
              The chain loses $@{full} - @{k - 1} = @{full - k + 1}$ amino acids.
        takeaway: A nonsense mutation removes its own codon's amino acid and every one after it.
      - id: level-of-control
        title: Where a signal acts on a gene
        skill: 4
        variants:
          - {a: 98, b: 102, c: 10, d: 11, key: tl, res: 'There is a normal amount of mRNA, but little protein is made from it. Translation is being blocked, as some small RNAs can do.'}
          - {a: 101, b: 12, c: 11, d: 12, key: deg, res: 'The gene is transcribed as fast as ever, yet little mRNA is present. The mRNA must be destroyed sooner.'}
          - {a: 99, b: 101, c: 98, d: 10, key: prot, res: 'The protein is made as fast as ever, yet little is present. It must be destroyed sooner.'}
        prompt: |
          A signal lowers the amount of protein Z in a cell. The table gives measurements in treated cells, as percentages of those in untreated cells. Differences under 5 points are not significant.

          | Measurement for Z | Percent |
          |---|---|
          | Rate of transcription | @{a} |
          | Amount of mRNA | @{b} |
          | Rate of protein synthesis | @{c} |
          | Amount of protein | @{d} |

          What does the signal most likely cause?
        choice:
          pick: key
          options:
            - id: tx
              text: Methylation of the gene's promoter
              why: That would lower the rate of transcription, which has not changed.
            - id: deg
              text: Faster breakdown of the mRNA
              why: That would lower the amount of mRNA, which has not changed.
            - id: tl
              text: Less binding of ribosomes to each mRNA
              why: That would lower the protein made per mRNA, but synthesis is still in proportion to the mRNA present.
            - id: prot
              text: Faster breakdown of the finished protein
              why: The fall in synthesis already accounts for the whole fall in protein.
        steps:
          - title: Put the measurements in causal order
            text: |
              Transcription supplies mRNA, mRNA is translated, and translation supplies protein. A drop at one stage carries through to all later ones.
          - title: Find the earliest one that falls
            text: |
              Transcription is unchanged at @{a}%. The earliest drop is in the @{key == "deg" ? "amount of mRNA" : key == "tl" ? "rate of protein synthesis" : "amount of protein"}.
          - title: Explain a drop at just that point
            text: |
              @{res}
        takeaway: Regulation acts between the last measurement that is normal and the earliest one that is not.
      - id: frame-restored
        title: A second mutation that helps
        skill: 3
        kind: chain
        variants:
          - {first: an insertion of 1 base, net: 1, good: Insertion of 2 bases, g: 2, bad: Deletion of 2 bases, b: -2, far: Deletion of 1 base}
          - {first: a deletion of 1 base, net: -1, good: Deletion of 2 bases, g: -2, bad: Insertion of 2 bases, b: 2, far: Insertion of 1 base}
        prompt: |
          An enzyme has 400 amino acids. Those from 10 to 30 form a loop whose exact sequence and length do not matter, but the rest are needed. A mutant with @{first} in codon 15 makes no working enzyme. Which second mutation is most likely to restore activity?
        choice:
          right: '@{good} in codon 20'
          wrong:
            - text: '@{bad} in codon 20'
              why: It works in the opposite direction, but overshoots. The net change of one base still shifts the frame.
            - text: '@{far} in codon 300'
              why: That restores the frame only after codon 300. Everything from 15 to 300 is still misread.
            - text: Deletion of 3 bases in codon 20
              why: Removing three bases leaves the frame as it was, and it was already shifted.
        steps:
          - title: Explain why the mutant enzyme fails
            text: |
              The change is in the unimportant loop, but it shifts the reading frame. Every later codon is misread.
          - title: Find a change that restores the frame
            text: |
              The net number of bases gained must be zero or a multiple of three. Here $@{net} @{signed(g)} = @{net + g}$, which amounts to one whole codon @{net > 0 ? "gained" : "lost"}.
          - title: Check the stretch between the two mutations
            text: |
              That stretch is still garbled, so it must lie within the loop. Codons 15 to 20 do, and the rest of the enzyme is read normally.
        takeaway: Two frameshifts cancel if they sum to a multiple of three, but the codons between them stay wrong.
      - id: silenced-gene
        title: Waking a silent gene
        skill: 4
        kind: chain
        prompt: |
          A tumor suppressor gene is silent in a line of cancer cells. Researchers treat the cells with drug M, which prevents DNA methylation, drug H, which prevents the removal of acetyl groups from histones, or both. The graph shows the gene's mRNA (mean ± 2 SE). Which claim is best supported?
        figures:
          - alt: mRNA as a percentage of the level in normal cells is 4 ± 3 with no drug, 6 ± 3 with H, 35 ± 6 with M and 88 ± 8 with both.
            plot: |
              categories "None" "H" "M" "Both" title="Drug"
              y 0..100 "mRNA (% of normal)" step=20
              bars 4 6 35 88 error=3,3,6,8
        choice:
          right: Acetylation raises expression only once methylation is reduced
          wrong:
            - text: Acetylation has no effect on the expression of this gene
              why: H does nothing significant alone, but adding it to M raises the mRNA from 35% to 88%.
            - text: Methylation raises expression, and acetylation adds to the rise
              why: Drug M prevents methylation. Expression rises when methylation is lost, so methylation silences the gene.
            - text: The two drugs together reverse a mutation in the gene's promoter
              why: Both drugs change chemical marks on chromatin. Neither changes the base sequence.
        steps:
          - title: Translate each drug into a state of the chromatin
            text: |
              M leaves the DNA less methylated. H leaves the histones more acetylated.
          - title: Test acetylation while the DNA is methylated
            text: |
              H alone gives 6% against 4%, and the error bars overlap. No effect has been shown.
          - title: Test it again with methylation reduced
            text: |
              Both drugs give 88% against 35% for M alone, with error bars far apart. So acetylation helps, but methylation overrides it.
        takeaway: To see what one factor does, compare treatments that differ in that factor alone.
      - id: reporter-deletions
        title: Deleting regulatory DNA
        skill: 4
        kind: chain
        variants:
          - {lp: 12, kp: 10, lq: 98, kq: 11, lr: 102, kr: 60, enh: P, sil: R, nul: Q}
          - {lp: 101, kp: 62, lq: 11, kq: 9, lr: 97, kr: 10, enh: Q, sil: P, nul: R}
        prompt: |
          Three DNA segments, P, Q and R, lie near a gene's promoter. Researchers attach this region to a reporter gene, delete one segment at a time, and put each version into liver and kidney cells. The graph shows reporter expression (mean ± 2 SE). Which model fits the data?
        figures:
          - alt: Expression in liver and kidney is 100 and 10 with nothing deleted, @{lp} and @{kp} without P, @{lq} and @{kq} without Q, and @{lr} and @{kr} without R. Error bars are ± 5.
            plot: |
              categories "None" "P" "Q" "R" title="Segment deleted"
              y 0..120 "Expression" step=20
              bars 100 @{lp} @{lq} @{lr} "Liver" error=5,5,5,5
              bars 10 @{kp} @{kq} @{kr} "Kidney" error=5,5,5,5
        choice:
          right: A liver activator binds @{enh}, and a kidney repressor binds @{sil}
          wrong:
            - text: A liver repressor binds @{enh}, and a kidney activator binds @{sil}
              why: That reads each bar as the effect of having the segment. The bars show what happens without it.
            - text: A liver activator binds @{enh}, and a kidney repressor binds @{nul}
              why: Kidney expression is low without @{nul}, but it is just as low with nothing deleted.
            - text: A liver activator binds @{nul}, and a kidney repressor binds @{sil}
              why: Liver expression stays high without @{nul}, so the liver does not need that segment.
        steps:
          - title: Compare the liver bars with the intact version
            text: |
              Only deleting @{enh} matters, and expression falls from 100 to about 10. So @{enh} normally raises transcription in the liver.
          - title: Do the same for the kidney
            text: |
              Only deleting @{sil} matters, and expression rises from 10 to about 60. So @{sil} normally holds transcription down in the kidney.
          - title: Explain why each segment acts in only one tissue
            text: |
              The DNA is identical in both, so the cells must differ in their proteins. Liver cells have an activator for @{enh}, and kidney cells a repressor for @{sil}.
        takeaway: A segment's normal role is the opposite of what happens when it is deleted.
      - id: operon-rescue
        title: Diagnosing an operon mutant
        skill: 4
        kind: chain
        variants:
          - {m1: High, m2: High, r1: Low, r2: High, key: rep, two: 'The operon is on even without the sugar, so nothing is blocking it. Either the repressor cannot bind DNA or the operator cannot be bound.', last: 'Normal repressor restores control, so the operator is sound. The fault was in the repressor.'}
          - {m1: High, m2: High, r1: High, r2: High, key: op, two: 'The operon is on even without the sugar, so nothing is blocking it. Either the repressor cannot bind DNA or the operator cannot be bound.', last: 'Even normal repressor cannot turn the operon off, so it has nowhere to bind. The fault is in the operator.'}
        prompt: |
          A bacterial operon codes for enzymes that digest a sugar. The sugar induces it by binding a repressor. A strain with one mutation is tested before and after it receives a plasmid that carries only a normal repressor gene. The table gives enzyme levels.

          | Strain | No sugar | Sugar |
          |---|---|---|
          | Wild type | Low | High |
          | Mutant | @{m1} | @{m2} |
          | Mutant with plasmid | @{r1} | @{r2} |

          What is the mutant's defect?
        choice:
          pick: key
          options:
            - id: rep
              text: Its repressor protein cannot bind DNA
              why: Normal repressor from the plasmid would then restore control, and it does not.
            - id: op
              text: Its operator sequence cannot be bound
              why: Then no repressor could turn the operon off, but the one from the plasmid does.
            - id: super
              text: Its repressor cannot bind the sugar
              why: That repressor would never leave the operator, so enzyme levels would always be low.
            - id: prom
              text: Its promoter cannot bind RNA polymerase
              why: The operon could then never be transcribed, so enzyme levels would always be low.
        steps:
          - title: List the faults that fit the mutant alone
            text: |
              @{two}
          - title: Ask what the plasmid can replace
            text: |
              Its gene makes repressor protein, which diffuses to the chromosome. It cannot replace an operator, which must sit beside the genes that it controls.
          - title: Use the result to choose
            text: |
              @{last}
        takeaway: A second copy of a gene can replace a faulty protein, but not a faulty binding site in DNA.
  - id: viruses-biotechnology
    title: Viruses and Biotechnology
    cards:
      - title: Genes that move sideways
        text: |
          Bacteria gain genes from other cells in three ways. In **transformation** they take up naked DNA. In **transduction** a virus carries DNA inside its protein coat. In **conjugation** a plasmid passes between cells that touch. A recently transferred gene is far more alike in two species than their other genes are.

          A **retrovirus** copies its RNA into DNA with reverse transcriptase, and inserts that DNA into a host chromosome. Viruses change by mutation, a base at a time, and by swapping whole pieces when two infect the same cell.
      - title: Copying and selecting DNA
        text: |
          Each cycle of **PCR** separates the strands, binds primers and extends them, which doubles the target. Five cycles multiply it by $2^5 = 32$. **Sequencing** then reads the order of its bases.

          To put a gene into bacteria, researchers use a plasmid that also carries antibiotic resistance. Very few cells take it up. On a plate with the antibiotic, only those few grow into colonies. Without it, all the cells grow into a continuous lawn.
      - title: Reading a gel
        text: |
          A **restriction enzyme** cuts DNA at one particular sequence, so a mutation can create or remove a cut. DNA is negatively charged and moves through a gel toward the positive end, with **shorter** pieces going farther.

          Here a 900 base pair (bp) piece has been cut once, into 600 and 300. The pieces from one molecule always add up to its length. A heterozygote shows the bands of both its alleles.
        figures:
          - alt: The uncut lane has one band at 900 base pairs. The cut lane has bands farther down, at 600 and 300.
            diagram: |
              height 130
              rect 0,0 5,4 gray
              text 1.3,4.5 "Uncut"
              text 3.7,4.5 "Cut"
              line 0.6,3.2 2,3.2 blue thick
              line 3,2.3 4.4,2.3 blue thick
              line 3,0.8 4.4,0.8 blue thick
              text -0.2,3.2 "900" left
              text -0.2,2.3 "600" left
              text -0.2,0.8 "300" left
    problems:
      - id: retrovirus-cycle
        title: How a retrovirus takes over a cell
        skill: 5
        kind: recall
        prompt: |
          A retrovirus has just released its RNA genome into a cell. Put the events that lead to new viruses in order.
        order:
          - text: Viral RNA is used as a template for DNA
            why: Reverse transcriptase, carried in the virus, must act before the genes can join a chromosome.
          - text: Viral DNA is inserted into a chromosome
            why: Only a DNA copy can be joined to the host's DNA.
          - text: Host RNA polymerase transcribes viral genes
            why: Once inserted, they are read like the cell's own genes.
          - text: Host ribosomes make viral proteins
            why: They need the mRNA that was transcribed from the inserted DNA.
          - text: New coats assemble around viral RNA
            why: Assembly needs both new proteins and new copies of the genome.
        steps:
          - title: Compare the virus's genome with the host's
            text: |
              The virus has RNA and the host has DNA. The genome must be reverse transcribed before it can be inserted.
          - title: Let the host express the new genes
            text: |
              From the chromosome, information flows in the usual way, from DNA to RNA to protein.
          - title: Bring the parts together
            text: |
              Some of the transcripts serve as new genomes, and the new proteins enclose them.
        takeaway: A retrovirus runs from RNA to DNA once, and then relies on the host's ordinary gene expression.
      - id: pcr-threshold
        title: Comparing samples by PCR
        skill: 6
        kind: chain
        variants:
          - {p: 18, q: 24}
          - {p: 25, q: 20}
          - {p: 21, q: 24}
        let:
          d: abs(p - q)
          s: 'p < q ? 1 : -1'
        prompt: |
          The same viral DNA sequence is amplified by PCR from equal volumes of two blood samples. Assume that it doubles in every cycle. The product reaches a set amount after @{p} cycles in sample P and after @{q} cycles in sample Q. How did the original samples compare in viral DNA?
        choice:
          show: '@{it > 0 ? "P" : "Q"} had @{abs(it)} times as much'
          right: {value: s * 2^d}
          wrong:
            - value: -s * 2^d
              why: More cycles do not mean more DNA. The sample that needs more doublings started with less.
            - value: s * 2 * d
              why: That multiplies 2 by the @{d} cycles. Each cycle doubles the last, so the factor is a power of 2.
            - value: -s * 2 * d
              why: That favors the sample that needed more cycles, and it adds the doublings instead of multiplying them.
        verify: 'near(iterate(f(x) = 2 * x, answer > 0 ? answer : 1, p), iterate(g(x) = 2 * x, answer > 0 ? 1 : -answer, q))'
        steps:
          - title: Decide which sample had the head start
            text: |
              Both end at the same amount. @{p < q ? "P" : "Q"} gets there in fewer cycles, so it began with more.
          - title: Count the extra doublings
            text: |
              The other sample needs $@{max(p, q)} - @{min(p, q)} = @{d}$ more cycles to catch up.
          - title: Turn doublings into a ratio
            text: |
              Each of those cycles makes up a factor of 2, so the starting amounts differed by $2^@{d} = @{2^d}$ times.
        takeaway: Each cycle sooner in PCR means twice as much DNA at the start.
      - id: route-of-transfer
        title: How resistance reached a new strain
        skill: 5
        kind: chain
        variants:
          - {fil: 'Yes', dn: 'Yes', key: duc, last: 'DNA that travels through the medium inside a protective coat is being carried by a virus.'}
          - {fil: 'No', dn: 'Yes', key: con, last: 'DNA that passes directly from cell to cell, never exposed, is moving by conjugation.'}
          - {fil: 'Yes', dn: 'No', key: tra, last: 'Naked DNA taken up from the medium is transformation.'}
        prompt: |
          A drug-sensitive bacterium is grown with a resistant strain, then tested for resistance. The filter stops cells but passes anything smaller. DNase is an enzyme that destroys DNA exposed in the medium.

          | Setup | Gains resistance |
          |---|---|
          | Sensitive strain alone | No |
          | Strains mixed | Yes |
          | Separated by a filter | @{fil} |
          | Mixed, with DNase | @{dn} |

          How does the sensitive strain most likely become resistant?
        choice:
          pick: key
          options:
            - id: duc
              text: Transduction by a virus
              why: A virus would both pass the filter and shield its DNA from DNase. One of those treatments stops this transfer.
            - id: con
              text: Conjugation through a pilus
              why: Conjugation needs the cells to touch, but this gene crosses the filter.
            - id: tra
              text: Transformation by free DNA
              why: Free DNA would be destroyed by DNase, but this transfer still happens.
            - id: mut
              text: Mutation of its own DNA
              why: Mutation would happen just as often with the strain grown alone, where no resistance appears.
        steps:
          - title: Check that the gene comes from the other strain
            text: |
              Resistance appears when the strains share a medium and not otherwise, so it is transferred.
          - title: Use the filter to test for contact
            text: |
              @{fil == "Yes" ? "The gene crosses the filter, so the cells need not touch." : "The filter stops the transfer, so the cells must touch."}
          - title: Use DNase to test whether the DNA is exposed
            text: |
              The enzyme @{dn == "Yes" ? "makes no difference" : "stops the transfer"}. @{last}
        takeaway: A filter stops conjugation, DNase stops transformation, and neither stops transduction.
      - id: transformation-plates
        title: A transformation that went wrong
        skill: 6
        kind: chain
        variants:
          - {a: Lawn, b: None, c: Lawn, d: None, key: up, ctl: 'Both samples form lawns on plain agar, so the cells survived. Cells without plasmid fail on ampicillin, so the drug works.', res: 'Living cells were offered the plasmid, yet none became resistant. They did not take up a working copy.'}
          - {a: Lawn, b: Lawn, c: Lawn, d: Lawn, key: amp, ctl: 'Both samples form lawns on plain agar, so the cells survived. But cells without plasmid also form a lawn on ampicillin.', res: 'Sensitive cells are growing where they should not, so the plates are not selecting. Any transformed cells are hidden in the lawn.'}
        prompt: |
          A student heat-shocks ampicillin-sensitive bacteria with or without a plasmid that carries ampicillin resistance, and spreads them on plates. She expects scattered colonies on one plate, but sees this growth.

          | Cells | Plain agar | Ampicillin agar |
          |---|---|---|
          | No plasmid | @{a} | @{b} |
          | Plasmid | @{c} | @{d} |

          Which explanation fits all four plates?
        choice:
          pick: key
          options:
            - id: up
              text: No cell took up the plasmid
              why: That would leave the ampicillin plates bare. It cannot explain sensitive cells growing on them.
            - id: amp
              text: The ampicillin had broken down
              why: Then cells would grow on the ampicillin plates, and both are bare.
            - id: dead
              text: The heat shock killed the cells
              why: Both samples grow into lawns on plain agar, so plenty of cells survived.
            - id: all
              text: Every cell took up the plasmid
              why: '@{key == "amp" ? "That could not explain the lawn on ampicillin from cells that were never given the plasmid." : "Those cells would be resistant and would cover their ampicillin plate."}'
        steps:
          - title: Say what a successful experiment would show
            text: |
              Plain agar should have lawns. On ampicillin there should be nothing without the plasmid, and a few colonies with it.
          - title: Read the control plates
            text: |
              @{ctl}
          - title: Interpret the experimental plate in that light
            text: |
              @{res}
        takeaway: Each control plate rules out one way in which a transformation can go wrong.
      - id: new-flu-strain
        title: The origin of a new flu strain
        skill: 5
        kind: chain
        prompt: |
          An influenza genome is eight separate RNA segments, which are copied without a DNA stage. A new strain is sequenced and compared with a bird strain and a human strain from the year before. The table gives the percentage of bases that match.

          | New strain's segments | Bird strain | Human strain |
          |---|---|---|
          | 4 and 6 | 99 | 62 |
          | The other six | 84 | 99 |

          How did the new strain most likely arise?
        choice:
          right: Both strains infected one cell, and their segments were mixed
          wrong:
            - text: The human strain built up copying errors in two of its segments
              why: Random errors would fall on all eight segments, and would not make two of them match the bird strain.
            - text: The bird strain adapted to humans by mutating six of its segments
              why: Mutation and selection could not reproduce the human strain's sequence at thousands of sites in a year.
            - text: The human strain took two genes from the chromosomes of a bird
              why: The two segments match a bird virus, not bird DNA, and influenza does not enter chromosomes.
        steps:
          - title: Find the closest match for each segment
            text: |
              Segments 4 and 6 are almost identical to the bird strain's. The other six are almost identical to the human strain's.
          - title: Ask whether mutation could give that pattern
            text: |
              Mutation changes scattered bases at random. It would not turn whole segments into near copies of another virus's.
          - title: Find a way for one virus to have two parents
            text: |
              When two strains infect the same cell, both sets of segments are copied there. A new particle can be packed with some of each.
        takeaway: A genome whose parts have different closest relatives was assembled by genetic exchange.
      - id: shared-resistance-gene
        title: One gene that does not fit
        skill: 5
        kind: chain
        prompt: |
          Two species of bacteria from a hospital are sequenced. The table compares them at **silent sites**, where a change of base does not alter the protein.

          | Gene | Silent sites that differ |
          |---|---|
          | Ribosomal protein | 41% |
          | Glycolysis enzyme | 46% |
          | DNA polymerase | 44% |
          | Drug resistance | 0% |

          Which explanation for the resistance gene is best supported?
        choice:
          right: It recently passed between lineages, for instance on a plasmid
          wrong:
            - text: It came from their common ancestor and was preserved by selection
              why: Selection on the protein cannot preserve silent sites, which have diverged even in the essential genes.
            - text: It evolved separately in each species in response to the same drug
              why: The same drug might favor similar proteins, but it would not make the silent sites identical.
            - text: It shows that the two species split from one another very recently
              why: A recent split would leave all the genes alike, and the other three differ at over 40% of silent sites.
        steps:
          - title: Say what silent sites measure
            text: |
              Selection barely affects them, so differences there build up with the time since two copies of a gene shared an ancestor.
          - title: Date the species from their ordinary genes
            text: |
              Three unrelated genes differ at 41% to 46% of these sites. The species separated long ago.
          - title: Date the resistance gene
            text: |
              Its two copies have had no time to diverge, so they share an ancestor far more recent than the species do. The gene moved horizontally.
        takeaway: A gene that is much more alike in two species than the rest of their genomes has probably been transferred.
      - id: family-gel
        title: Genotypes from a gel
        skill: 6
        kind: chain
        variants:
          - {eff: destroys, y1: 3.4, y2: 3.4, y3: 3.4, bands: a band at 500 only, cutcopies: 0, ans: 50, geno: 'Q has only uncut DNA, so Q has two disease alleles'}
          - {eff: creates, y1: 3.4, y2: 3.4, y3: 3.4, bands: a band at 500 only, cutcopies: 0, ans: 0, geno: 'Q has only uncut DNA, so Q has two normal alleles'}
          - {eff: destroys, y1: 3.4, y2: 2, y3: 0.9, bands: 'bands at 500, 300 and 200', cutcopies: 1, ans: 25, geno: 'Q shows the same three bands and is heterozygous too'}
        prompt: |
          The mutation behind an autosomal recessive disease **@{eff}** the only site for a restriction enzyme in a 500 base pair (bp) region. This region is amplified from two partners, P and Q, fully digested with the enzyme and run on a gel. What is the chance that their child will have the disease?
        figures:
          - alt: Lane P has bands at 500, 300 and 200 base pairs. Lane Q has @{bands}.
            diagram: |
              height 150
              rect 0,0 5,4.2 gray
              text 1.3,4.7 "P"
              text 3.7,4.7 "Q"
              line 0.6,3.4 2,3.4 blue thick
              line 0.6,2 2,2 blue thick
              line 0.6,0.9 2,0.9 blue thick
              line 3,@{y1} 4.4,@{y1} blue thick
              line 3,@{y2} 4.4,@{y2} blue thick
              line 3,@{y3} 4.4,@{y3} blue thick
              text -0.2,3.4 "500 bp" left
              text -0.2,2 "300 bp" left
              text -0.2,0.9 "200 bp" left
        choice:
          pick: 'ans == 0 ? "zero" : ans == 25 ? "quarter" : "half"'
          shuffle: false
          options:
            - id: zero
              text: 0%
              why: That needs a partner with two normal alleles. Here the uncut band is the disease allele, and both have it.
            - id: quarter
              text: 25%
              why: That needs two heterozygotes. A heterozygote shows three bands, and Q shows one.
            - id: half
              text: 50%
              why: '@{eff == "creates" ? "That takes the uncut band as the disease allele, but this mutation creates the site, so uncut DNA is normal." : "That is the chance of a disease allele from one parent. The child needs one from each."}'
            - id: most
              text: 75%
              why: That is what two heterozygotes give for a dominant trait. This disease needs two copies of the allele.
        verify: 'bad = eff == "creates" ? cutcopies : 2 - cutcopies; answer == ["zero", "quarter", "half"][bad + 1]'
        steps:
          - title: Work out the bands that each allele gives
            text: |
              The mutation @{eff} the site. So the @{eff == "creates" ? "disease" : "normal"} allele is cut into 300 and 200 bp, and the @{eff == "creates" ? "normal" : "disease"} allele stays at 500 bp.
          - title: Read each partner's genotype
            text: |
              P has both cut and uncut DNA, and so is heterozygous. @{geno}.
          - title: Cross the two genotypes
            text: |
              The child needs a disease allele from each. P passes one on with a chance of $\frac12$, and Q with a chance of $@{frac(ans / 50)}$.
              $$\frac12 \times @{frac(ans / 50)} = @{ans}\%$$
        takeaway: Decide which allele the enzyme cuts before you read genotypes from a gel.
