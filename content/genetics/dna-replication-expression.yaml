skills:
  - Follow labeled strands through rounds of replication
  - Work out where and how a lagging strand is built
  - Get the sequence and direction of a transcript right
  - Calculate what is left of a transcript after splicing
  - Read a message in the right frame with a codon table
  - Pair anticodons with codons, allowing for wobble
lessons:
  - id: copying-dna
    title: Copying DNA
    cards:
      - title: Old strands are kept whole
        text: |
          Replication is **semiconservative**: the two strands part, and each gets a new partner. So track strands, not molecules.

          Bacteria grown on heavy nitrogen (¹⁵N) have dense DNA. After a move to light nitrogen (¹⁴N), every new strand is light. One round gives two **hybrid** molecules, each with one strand of each kind. A second round gives four molecules. The two heavy strands are still there, so two molecules are hybrid and two are fully light.
      - title: Synthesis runs one way
        text: |
          The strands of DNA are antiparallel. Polymerase adds only to a 3′ end, so a new strand grows 5′ to 3′, heading toward the **5′ end of its template**.

          On one template, that direction follows the fork, giving a continuous **leading strand**. On the other it leads away from the fork, so the **lagging strand** is made in short **Okazaki fragments**. An origin sends out two forks, in opposite directions.
        figures:
          - alt: A fork opens toward the right. On the template with its 3′ end at the left, one long arrow points toward the fork. On the template with its 5′ end at the left, two short arrows point away from it.
            diagram: |
              height 140
              line 0,2 5.5,2 7,0.3 9.5,0.3 thick
              line 0,-2 5.5,-2 7,-0.3 9.5,-0.3 thick
              text -0.5,2 "3′"
              text -0.5,-2 "5′"
              text 10.1,0.4 "5′"
              text 10.1,-0.4 "3′"
              arrow 0.2,1.5 5.2,1.5 blue
              arrow 5.2,-1.5 3,-1.5 orange
              arrow 2.5,-1.5 0.2,-1.5 orange
              text 2.7,0.8 "Leading" blue
              text 2.7,-0.8 "Lagging" orange
      - title: The enzymes at a bacterial fork
        text: |
          **Helicase** unwinds the helix. DNA polymerase cannot start a chain, so **primase** lays down a short RNA primer, which **DNA polymerase III** extends. The leading strand needs one primer, but every Okazaki fragment needs its own.

          When a fragment reaches the one made before it, **DNA polymerase I** removes that older primer and fills its place with DNA. This leaves a nick in the backbone, which **ligase** seals once there is DNA on both sides.
    problems:
      - id: joining-a-fragment
        title: Adding one piece to a lagging strand
        skill: 2
        kind: recall
        prompt: |
          A bacterial fork has just made one Okazaki fragment. Put in order the events that make the next fragment and join the two.
        order:
          - text: Helicase exposes more of the template
            why: Nothing can pair with the template while it is still in a double helix.
          - text: Primase makes a short RNA
            why: It needs a stretch of single-stranded template to copy.
          - text: Polymerase III adds a long run of DNA
            why: It can only extend a 3′ end that is already there.
          - text: Polymerase I replaces the older fragment's primer
            why: It extends the new fragment's 3′ end, which must have arrived at that primer.
          - text: Ligase closes the backbone
            why: It joins DNA to DNA, so the RNA between the fragments must be gone.
        steps:
          - title: Provide what a polymerase needs to begin
            text: |
              It needs a single-stranded template and a 3′ end. Helicase supplies the template, on which primase builds that end.
          - title: Extend the new fragment
            text: |
              Polymerase III moves away from the fork until it meets the RNA at the 5′ end of the older fragment.
          - title: Make the strand continuous
            text: |
              Polymerase I swaps that RNA for DNA, but cannot make the last bond. Ligase does.
        takeaway: Each Okazaki fragment is primed, extended, cleared of RNA and sealed.
      - id: replication-bubble
        title: Four templates around an origin
        skill: 2
        variants:
          - {l: 5′, r: 3′, key: QR, top: left, bot: right, leadTop: P, lagTop: Q, leadBot: S, lagBot: R}
          - {l: 3′, r: 5′, key: PS, top: right, bot: left, leadTop: Q, lagTop: P, leadBot: R, lagBot: S}
        prompt: |
          Two forks move outward from the origin in this replication bubble. The ends of the **upper** parental strand are labeled. Which stretches of template are copied as Okazaki fragments?
        figures:
          - alt: A bubble has its origin in the middle. The upper strand runs from @{l} at the left to @{r} at the right, with P left of the origin and Q right of it. The lower strand has R on the left and S on the right.
            diagram: |
              height 140
              line 0,0.25 1.5,0.25 2.6,1.3 7.4,1.3 8.5,0.25 10,0.25 blue thick
              line 0,-0.25 1.5,-0.25 2.6,-1.3 7.4,-1.3 8.5,-0.25 10,-0.25 orange thick
              line 5,-1.9 5,1.9 dashed gray
              text 5,2.4 "Origin"
              text 0,0.85 "@{l}"
              text 10,0.85 "@{r}"
              text 3.6,0.7 "P"
              text 6.4,0.7 "Q"
              text 3.6,-0.7 "R"
              text 6.4,-0.7 "S"
        choice:
          pick: key
          options:
            - id: QR
              text: Q and R
              why: On those two, moving toward the template's 5′ end means following a fork, so they are copied continuously.
            - id: PS
              text: P and S
              why: That has new strands growing toward the 3′ ends of their templates. They grow toward the 5′ ends.
            - id: PQ
              text: P and Q
              why: New DNA grows the same way all along the upper strand, but the two forks move in opposite ways, so it follows one of them.
            - id: RS
              text: R and S
              why: The lower strand is not the lagging template everywhere. Its role switches at the origin.
        steps:
          - title: Find which way new DNA grows on each strand
            text: |
              It grows toward its template's 5′ end. That is to the @{top} on the upper strand, and to the @{bot} on the antiparallel lower one.
          - title: Find where that direction follows a fork
            text: |
              Each fork moves away from the origin. Synthesis on @{leadTop} follows the @{top} fork, and on @{leadBot} it follows the @{bot} fork, so both are continuous.
          - title: Identify the stretches that need restarting
            text: |
              On @{lagTop} and @{lagBot}, synthesis heads back toward the origin, while fresh template opens behind it. Those are copied in fragments.
        takeaway: Each parental strand is a leading template on one side of an origin and a lagging template on the other.
      - id: generations-from-bands
        title: A doubling time from two bands
        skill: 1
        kind: chain
        variants:
          - {k: 7, t: 120}
          - {k: 3, t: 150}
          - {k: 15, t: 180}
        let:
          n: round(log2(2 * (k + 1)))
        prompt: |
          Bacteria with fully heavy (¹⁵N) DNA are moved to light (¹⁴N) medium, where they replicate in step. After @{t} minutes, as a round ends, the light band of their DNA has @{k} times as many molecules as the hybrid band. How long does one generation take?
        number:
          answer: t / n
          unit: min
          slips:
            - value: t / (n - 1)
              why: That allows one hybrid for each original molecule. Each had two heavy strands, which end up in two hybrids.
            - value: t / (k + 1)
              why: That takes the @{k + 1} parts of the ratio for the number of generations. The number of molecules doubles in each.
        verify: 'v = iterate(f(x) = [0, 2 * x[1] + x[2], x[2] + 2 * x[3]], [1, 0, 0], round(t / answer)); v[3] == k * v[2]'
        steps:
          - title: Follow one original molecule
            text: |
              Its two heavy strands are never lost or joined again, so its descendants always include exactly two hybrids.
          - title: Use the ratio to count all its descendants
            text: |
              There must be $2 \times @{k} = @{2 * k}$ light molecules beside those two, for @{2 * k + 2} in all.
          - title: Turn that number into time
            text: |
              Since $2^@{n} = @{2^n}$, there have been @{n} generations.
              $$\frac{@{t}\ \text{min}}{@{n}} = @{t / n}\ \text{min}$$
        takeaway: The number of hybrid molecules stays fixed while the total doubles, so their share counts the generations.
      - id: missing-replication-enzyme
        title: A mixture with one enzyme left out
        skill: 2
        kind: chain
        variants:
          - {lag: Short pieces, rna: 'Yes', key: pol, two: 'Short pieces are being made, so primers are being laid down and extended.', three: 'The pieces still begin with RNA. Polymerase I should have removed it, and until it does, ligase cannot join them.'}
          - {lag: Short pieces, rna: 'No', key: lig, two: 'Short pieces are being made, so primers are being laid down and extended.', three: 'Their primers have been replaced with DNA, so polymerase I has done its work. Only the sealing by ligase is missing.'}
          - {lag: None, rna: 'No', key: pri, two: 'No pieces are made at all, although polymerase III is working and the template is exposed.', three: 'The leading strand was given its primer, but each fragment needs a new one. Without primase, none can start.'}
        prompt: |
          A bacterial replication fork is rebuilt in a tube, with a DNA primer supplied for the leading strand. One enzyme has been left out.

          | Product | Result |
          |---|---|
          | New leading-strand DNA | Long |
          | New lagging-strand DNA | @{lag} |
          | Primer RNA builds up | @{rna} |

          Which enzyme is missing?
        choice:
          pick: key
          options:
            - id: pol
              text: DNA polymerase I
              why: Without it, fragments would be made and would keep their primers, so RNA would build up.
            - id: lig
              text: DNA ligase
              why: '@{key == "pol" ? "Unjoined pieces do suggest ligase, but its absence would not stop the primers from being removed." : "Ligase only joins fragments. They would still be made without it."}'
            - id: pri
              text: Primase
              why: Every short piece had to start from a primer, so primase is present.
            - id: hel
              text: Helicase
              why: The fork could not advance without it, so there would be no long leading strand.
        steps:
          - title: Use the leading strand to clear some enzymes
            text: |
              A long leading strand shows that helicase is opening the fork and that polymerase III is working.
          - title: Ask whether fragments get started
            text: |
              @{two}
          - title: Find the earliest step that is not completed
            text: |
              @{three}
        takeaway: The intermediate that piles up is the one that the missing enzyme should have acted on.
      - id: back-to-heavy
        title: Heavy, light and heavy again
        skill: 1
        kind: chain
        variants:
          - {n: 2, m: 1}
          - {n: 2, m: 2}
          - {n: 3, m: 2}
        let:
          L: 2^(n + 1) - 2
          M: 2^(n + m)
        prompt: |
          Bacteria with fully heavy (¹⁵N) DNA go through @{n} rounds of replication in light (¹⁴N) medium. They are then returned to heavy medium for @{plural(m, "round")}. What percentage of their DNA molecules are now **hybrid**?
        number:
          answer: 100 * L / M
          unit: '%'
          slips:
            - value: 200 / M
              why: That follows the two original strands, as if the medium had stayed light. They now have heavy partners.
            - value: 50 * L / M
              why: That is the share of the strands that are light. Each one makes a whole two-stranded molecule hybrid.
        verify: 'a = iterate(f(x) = [0, 2 * x[1] + x[2], x[2] + 2 * x[3]], [1, 0, 0], n); b = iterate(g(x) = [2 * x[1] + x[2], x[2] + 2 * x[3], 0], a, m); near(answer / 100, b[2] / sum(b))'
        steps:
          - title: Count the light strands at the second switch
            text: |
              One heavy molecule has become $2^@{n} = @{2^n}$, with @{2^(n + 1)} strands. All but the two originals are light, which makes @{L}.
          - title: See what becomes of those strands
            text: |
              No more light strands are made, and none is lost. Each gets a heavy partner in every later round, so there are @{L} hybrid molecules.
          - title: Compare them with all the molecules
            text: |
              After @{n + m} rounds there are $2^@{n + m} = @{M}$.
              $$\frac{@{L}}{@{M}} = @{100 * L / M}\%$$
              The rest are fully heavy.
        takeaway: After a change of medium, each strand of the kind that is no longer made marks one hybrid molecule.
  - id: making-a-message
    title: Making a Message
    cards:
      - title: A transcript is antiparallel to its template
        text: |
          RNA polymerase starts at a **promoter** and builds RNA from 5′ to 3′, moving along the **template** strand from 3′ to 5′. The RNA therefore matches the other, **coding** strand, with U for T. Either strand of a chromosome can be a gene's template.

          Sequences are normally written from 5′ to 3′, so take the complement **and** reverse it. The template 5′-AACG-3′ pairs with 3′-UUGC-5′, which is written 5′-CGUU-3′.
      - title: Introns are cut out
        text: |
          In eukaryotes, **splicing** removes each **intron**, from its 5′ splice site to its 3′ splice site, and joins the **exons**. A poly(A) tail is added to the 3′ end. "Downstream" means toward that end.

          When positions are given, count both ends. An intron from position 101 to 400 has $400 - 101 + 1 = 300$ nucleotides (nt).

          A mutation can make the cell skip an exon, keep an intron or use a new splice site.
        figures:
          - alt: A transcript with three exons and two introns is spliced into an mRNA in which the three exons touch.
            diagram: |
              height 120
              rect 0,2.4 1.6,3.3 "1" blue fill
              line 1.6,2.85 4,2.85
              rect 4,2.4 5.6,3.3 "2" blue fill
              line 5.6,2.85 8.4,2.85
              rect 8.4,2.4 10,3.3 "3" blue fill
              text 2.8,3.4 "Intron"
              text 7,3.4 "Intron"
              arrow 4.8,2.1 4.8,1.2
              rect 2.4,0 4,0.9 "1" blue fill
              rect 4,0 5.6,0.9 "2" blue fill
              rect 5.6,0 7.2,0.9 "3" blue fill
      - title: Not all of an exon is translated
        text: |
          An mRNA has an **untranslated region** (UTR) before its start codon and another after its stop codon. Both are parts of exons. Between them, every three bases code for one amino acid, except the stop codon.

          A 500 nt message with UTRs of 50 and 150 nt has 300 nt left, for $300/3 - 1 = 99$ amino acids. Skipping a coding exon keeps the later codons in frame only if its length is a multiple of three.
    problems:
      - id: transcribe-a-template
        title: The RNA from eight bases
        skill: 3
        variants:
          - {t: ATGCCTAG, comp: UACGGAUC, rna: CUAGGCAU, same: AUGCCUAG, back: GAUCCGUA}
          - {t: GGTACTCA, comp: CCAUGAGU, rna: UGAGUACC, same: GGUACUCA, back: ACUCAUGG}
          - {t: TCAAGCTG, comp: AGUUCGAC, rna: CAGCUUGA, same: UCAAGCUG, back: GUCGAACU}
        prompt: |
          Part of a gene's **template** strand reads `5'-@{t}-3'`. What RNA is made from it, written from 5′ to 3′?
        choice:
          right: '`@{rna}`'
          wrong:
            - text: '`@{comp}`'
              why: The bases pair correctly, but this runs from 3′ to 5′, because the RNA is antiparallel to its template.
            - text: '`@{same}`'
              why: That would be right if the given strand were the coding strand.
            - text: '`@{back}`'
              why: That reads the template in the right direction, but copies its bases instead of pairing with them.
        run:
          python: |
            print("".join(dict(zip("ACGT", "UGCA"))[b] for b in reversed("@{t}")))
        steps:
          - title: Pair an RNA base with each template base
            text: |
              A pairs with U, T with A, and G with C. Opposite `@{t}` lies `@{comp}`.
          - title: Label the ends of the RNA
            text: |
              Paired strands run in opposite directions. The template's 5′ end is on the left, so the RNA's 3′ end is there.
          - title: Write it in the standard direction
            text: |
              Reading from the right gives `5'-@{rna}-3'`, which is also the order in which the bases are added.
        takeaway: When both are written from 5′ to 3′, a transcript is the reverse complement of its template.
      - id: mature-length
        title: From gene coordinates to an mRNA
        skill: 4
        variants:
          - {a: 181, b: 930, c: 1151, d: 2400, L: 2900, tail: 200}
          - {a: 143, b: 272, c: 496, d: 1345, L: 1606, tail: 150}
          - {a: 251, b: 1450, c: 1616, d: 3215, L: 4000, tail: 220}
        let:
          i1: b - a + 1
          i2: d - c + 1
        prompt: |
          A primary transcript is cleaved after nucleotide @{L} and given a poly(A) tail of @{tail} nt. The map gives the first and last positions of its two introns. How long is the mature mRNA, not counting its cap?
        figures:
          - alt: A transcript runs from position 1 to @{L}. It has three exons, separated by introns at positions @{a} to @{b} and @{c} to @{d}.
            diagram: |
              height 90
              rect 0,0 1.2,0.9 blue fill
              line 1.2,0.45 4.4,0.45
              rect 4.4,0 5.6,0.9 blue fill
              line 5.6,0.45 8.8,0.45
              rect 8.8,0 10,0.9 blue fill
              text 2.8,1 "@{a}–@{b}"
              text 7.2,1 "@{c}–@{d}"
              text 0,-0.5 "1"
              text 10,-0.5 "@{L}"
        number:
          answer: L - i1 - i2 + tail
          unit: nt
          slips:
            - value: L - i1 - i2
              why: That is the exons alone. The tail is not in the gene, but it is part of the mRNA.
            - value: L - i1 - i2 + tail + 2
              why: Subtracting the positions makes each intron one too short, since both of its ends are removed.
            - value: i1 + i2 + tail
              why: That keeps the introns, which are the parts that are discarded.
        verify: answer - tail == countOf(f(x) = x < a or (x > b and x < c) or x > d, 1, L)
        steps:
          - title: Measure each intron
            text: |
              Both end positions belong to the intron, so add one to each difference.
              $$\begin{aligned} @{b} - @{a} + 1 &= @{i1} \\ @{d} - @{c} + 1 &= @{i2} \end{aligned}$$
          - title: Splice them out
            text: |
              The three exons are what remains.
              $$@{L} - @{i1} - @{i2} = @{L - i1 - i2}\ \text{nt}$$
          - title: Add what is not copied from the gene
            text: |
              The tail brings the length to $@{L - i1 - i2} + @{tail} = @{L - i1 - i2 + tail}$ nt.
        takeaway: A mature mRNA is its exons plus its tail.
      - id: find-the-promoter
        title: Which way a gene points
        skill: 3
        kind: chain
        variants:
          - {rna: CUUAGC, dna: CTTAGC, key: lowleft, cod: upper, tem: lower, way: left to right, side: left}
          - {rna: UGCUAA, dna: TGCTAA, key: upright, cod: lower, tem: upper, way: right to left, side: right}
          - {rna: AAGGAU, dna: AAGGAT, key: upright, cod: lower, tem: upper, way: right to left, side: right}
        prompt: |
          This DNA lies in the middle of a gene.

          ```
          5'-GGATCCTTAGCAAT-3'
          3'-CCTAGGAATCGTTA-5'
          ```

          The RNA copied from it includes `5'-@{rna}-3'`. Which strand is the template, and on which side is the promoter?
        choice:
          pick: key
          options:
            - id: lowleft
              text: Lower strand, promoter to the left
              why: The RNA has the same sequence as the lower strand, so that is the coding strand, not the template.
            - id: upright
              text: Upper strand, promoter to the right
              why: The RNA has the same sequence as the upper strand, so it cannot have paired with it.
            - id: upleft
              text: Upper strand, promoter to the left
              why: A polymerase coming from the left would move along the upper strand from 5′ to 3′, but templates are read from 3′ to 5′.
            - id: lowright
              text: Lower strand, promoter to the right
              why: The lower strand has its 3′ end on the left, so it can be read only from left to right.
        run:
          python: |
            seq = "@{rna}".replace("U", "T")
            if seq in "GGATCCTTAGCAAT":
                print("lowleft")
            if seq in "CCTAGGAATCGTTA"[::-1]:
                print("upright")
        steps:
          - title: Look for the strand that matches the RNA
            text: |
              The coding strand must contain `@{dna}` when it is read from its own 5′ end. The @{cod} strand does, read from @{way}.
          - title: Identify the template
            text: |
              The RNA was built by pairing with the opposite strand, the @{tem} one.
          - title: Trace the polymerase back to its start
            text: |
              The RNA grew from 5′ to 3′, which here is from @{way}. The promoter lies behind it, to the @{side}.
        takeaway: The promoter lies toward the 5′ end of the strand that matches the RNA.
      - id: splicing-errors
        title: Four faults in splicing
        skill: 4
        kind: chain
        variants:
          - {e1: 160, i1: 300, e2: 130, i2: 500, e3: 410, k: 40}
          - {e1: 220, i1: 450, e2: 180, i2: 260, e3: 500, k: 25}
        let:
          M: e1 + e2 + e3
        prompt: |
          The map gives the lengths in nucleotides of a transcript's three exons (boxes) and two introns. Match each fault to the length of the spliced RNA, without its cap or tail.
        figures:
          - alt: From the 5′ end, exon 1 has @{e1} nucleotides, intron 1 has @{i1}, exon 2 has @{e2}, intron 2 has @{i2} and exon 3 has @{e3}.
            diagram: |
              height 80
              rect 0,0 1.8,1 "@{e1}" blue fill
              line 1.8,0.5 4.1,0.5
              rect 4.1,0 5.9,1 "@{e2}" blue fill
              line 5.9,0.5 8.2,0.5
              rect 8.2,0 10,1 "@{e3}" blue fill
              text 2.95,1 "@{i1}"
              text 7.05,1 "@{i2}"
              text -0.5,0.5 "5′"
              text 10.5,0.5 "3′"
        match:
          - left: Exon 2 is skipped
            right: '@{M - e2} nt'
            why: Exon 1 is joined straight to exon 3.
          - left: Intron 1 is retained
            right: '@{M + i1} nt'
            why: Its @{i1} nt stay between exons 1 and 2.
          - left: Intron 1's 5′ site moves @{k} nt downstream
            right: '@{M + k} nt'
            why: The cut starts late, so the first @{k} nt of the intron are kept.
          - left: Intron 1's 3′ site moves @{k} nt downstream
            right: '@{M - k} nt'
            why: The cut ends late, so the first @{k} nt of exon 2 are lost.
        steps:
          - title: Find the normal length
            text: |
              Correct splicing keeps only the exons.
              $$@{e1} + @{e2} + @{e3} = @{M}\ \text{nt}$$
          - title: Remove or add a whole segment
            text: |
              Skipping exon 2 leaves $@{M} - @{e2} = @{M - e2}$ nt. Keeping intron 1 gives $@{M} + @{i1} = @{M + i1}$ nt.
          - title: Move each end of the cut
            text: |
              The 5′ site is where removal begins, so moving it downstream removes less and gives @{M + k} nt. The 3′ site is where removal ends, so the same move removes more and gives @{M - k} nt.
        takeaway: The same shift lengthens or shortens an mRNA, depending on which end of the intron has moved.
      - id: shorter-isoform
        title: A protein with one exon left out
        skill: 4
        kind: chain
        variants:
          - {ex: [150, 124, 96, 410], u5: 60, u3: 300, s: 3, o: 2}
          - {ex: [200, 141, 88, 520], u5: 80, u3: 335, s: 2, o: 3}
          - {ex: [120, 175, 162, 600], u5: 45, u3: 400, s: 3, o: 2}
        let:
          M: sum(ex) - ex[s]
          C: M - u5 - u3
        prompt: |
          The figure shows the exon lengths, in nucleotides, of a full-length mRNA. It has @{u5} nt before its start codon and @{u3} nt after its stop codon. In one tissue, **one** of the two internal exons is skipped, giving a shorter protein that uses the same start and stop codons. How many amino acids does that protein have, counting the initial methionine?
        figures:
          - alt: From the 5′ end, four joined exons have @{ex[1]}, @{ex[2]}, @{ex[3]} and @{ex[4]} nucleotides. The start codon is in exon 1 and the stop codon in exon 4.
            diagram: |
              height 100
              rect 0,0 2.4,1 "@{ex[1]}" blue fill
              rect 2.4,0 4.4,1 "@{ex[2]}" blue fill
              rect 4.4,0 6.4,1 "@{ex[3]}" blue fill
              rect 6.4,0 10,1 "@{ex[4]}" blue fill
              arrow 0.9,2 0.9,1.05
              arrow 7.5,2 7.5,1.05
              text 0.9,2.4 "Start"
              text 7.5,2.4 "Stop"
        number:
          answer: C / 3 - 1
          slips:
            - value: C / 3
              why: That counts the stop codon, which adds no amino acid.
            - value: (sum(ex) - u5 - u3) / 3 - 1
              why: That is the full-length protein, with all four exons.
        verify: 'lost = sum(ex) - (u5 + 3 * answer + 3 + u3); mod(lost, 3) == 0 and (lost == ex[2] or lost == ex[3])'
        steps:
          - title: Decide which exon can be skipped
            text: |
              The same stop codon is used only if the frame is kept. Exon @{s} has $@{ex[s]} = 3 \times @{ex[s] / 3}$ nt, while the @{ex[o]} nt of exon @{o} is not a multiple of three.
          - title: Find the coding part of the shorter mRNA
            text: |
              Without exon @{s}, the exons total @{M} nt. Neither untranslated region codes for anything.
              $$@{M} - @{u5} - @{u3} = @{C}\ \text{nt}$$
          - title: Convert codons into amino acids
            text: |
              That is $@{C}/3 = @{C / 3}$ codons. The last is the stop, which leaves @{C / 3 - 1} amino acids.
        takeaway: An exon can be skipped without garbling the rest of a protein only if its length is a multiple of three.
  - id: reading-the-code
    title: Reading the Code
    cards:
      - title: The start codon sets the frame
        text: |
          A eukaryotic ribosome scans an mRNA from the 5′ end, and usually starts at the first **AUG**, which codes for methionine (Met). It then reads nonoverlapping triplets until it meets UAA, UAG or UGA **in that frame**.

          So 5′-CCAUGAAAUGA-3′ is read as AUG AAA UGA, giving Met-Lys.

          In a test tube, ribosomes can be made to start anywhere. A repeating RNA such as UCUCUC… then reads UCU and CUC by turns, in any frame.
      - title: Anticodons run backward
        text: |
          A tRNA pairs its **anticodon** with a codon, and the two are antiparallel. The anticodon's first (5′) base faces the codon's **third** base.

          The codon 5′-UGG-3′ pairs with 3′-ACC-5′, which is written 5′-CCA-3′. A codon table lists the mRNA's triplets, so always convert an anticodon to its codon before you look it up.
        figures:
          - alt: The anticodon A, C, C, running from 3′ to 5′, sits above the codon U, G, G, running from 5′ to 3′.
            diagram: |
              height 110
              line 1,2.6 6,2.6 orange thick
              line 1,0 6,0 blue thick
              text 0.4,2.6 "3′"
              text 6.6,2.6 "5′"
              text 0.4,0 "5′"
              text 6.6,0 "3′"
              text 7.3,2.6 "tRNA" right
              text 7.3,0 "mRNA" right
              text 2,2.1 "A"
              text 3.5,2.1 "C"
              text 5,2.1 "C"
              text 2,0.5 "U"
              text 3.5,0.5 "G"
              text 5,0.5 "G"
              line 2,0.95 2,1.65 dotted
              line 3.5,0.95 3.5,1.65 dotted
              line 5,0.95 5,1.65 dotted
      - title: The third position wobbles
        text: |
          The first two bases of a codon must pair exactly, but the third has more freedom. Some tRNAs use a modified base there, inosine (I).

          | Anticodon's 5′ base | Codon's third base |
          |---|---|
          | C | G |
          | A | U |
          | G | C or U |
          | U | A or G |
          | I | U, C or A |

          So one tRNA with 5′-GAA-3′ reads both phenylalanine codons, UUC and UUU.
    problems:
      - id: translate-a-message
        title: A very short protein
        skill: 5
        prompt: |
          A ribosome scans this mRNA from the 5′ end and starts at the first start codon.

          `5'-CAUGGCAUUUGAAUAGC-3'`

          | Codon | Means | Codon | Means |
          |---|---|---|---|
          | AUG | Met | GCA | Ala |
          | AUU | Ile | GGC | Gly |
          | CAU | His | UUU | Phe |
          | GAA | Glu | UAG, UGA | Stop |

          Which peptide does it make, before any processing?
        choice:
          right: Met-Ala-Phe-Glu
          wrong:
            - text: His-Gly-Ile
              why: That reads triplets from the very first base. The start codon sets the frame.
            - text: Met-Ala
              why: That stops at the letters UGA, but they are split between the codons UUU and GAA.
            - text: Ala-Phe-Glu
              why: AUG is more than a signal. It also puts methionine at the start of the chain.
        steps:
          - title: Find where translation begins
            text: |
              The first AUG starts at the second base, so the C before it is not translated.
          - title: Mark off triplets from there
            text: |
              The frame is `AUG GCA UUU GAA UAG`. The earlier UGA straddles two codons, so the ribosome never sees it as one.
          - title: Look up each codon
            text: |
              They give Met, Ala, Phe and Glu. UAG then ends the chain without adding anything.
        takeaway: A stop codon counts only when it is in the frame that the start codon set.
      - id: charge-a-trna
        title: What a tRNA carries
        skill: 6
        variants:
          - {ac: GUC, back: CUG, cod: GAC, flat: CAG, aa: Asp, aflat: Gln, aself: Val, aback: Leu}
          - {ac: CUG, back: GUC, cod: CAG, flat: GAC, aa: Gln, aflat: Asp, aself: Leu, aback: Val}
          - {ac: GAC, back: CAG, cod: GUC, flat: CUG, aa: Val, aflat: Leu, aself: Asp, aback: Gln}
        prompt: |
          A normal tRNA has the anticodon `5'-@{ac}-3'`.

          | Codon | Amino acid |
          |---|---|
          | CAG | Gln |
          | CUG | Leu |
          | GAC | Asp |
          | GUC | Val |

          Which amino acid does it carry?
        choice:
          right: '@{aa}'
          wrong:
            - text: '@{aflat}'
              why: The complement @{flat} runs from 3′ to 5′. It must be reversed before it is looked up.
            - text: '@{aself}'
              why: That looks up the anticodon itself, but the table lists the codons of the mRNA.
            - text: '@{aback}'
              why: That turns the anticodon around to @{back}, but never takes its complement.
        run:
          python: |
            table = {"CAG": "Gln", "CUG": "Leu", "GAC": "Asp", "GUC": "Val"}
            for codon, aa in table.items():
                if all(codon[k] + "@{ac}"[2 - k] in ("AU", "UA", "GC", "CG") for k in range(3)):
                    print(aa)
        steps:
          - title: Turn the anticodon to face the message
            text: |
              It lies antiparallel to the mRNA, so write it as `3'-@{back}-5'`.
          - title: Pair the bases
            text: |
              The codon opposite it is `5'-@{cod}-3'`.
          - title: Look up that codon
            text: |
              The table gives @{aa} for @{cod}, so that is what this tRNA must deliver.
        takeaway: A codon is the reverse complement of its anticodon.
      - id: fewest-trnas
        title: How few tRNAs will do
        skill: 6
        kind: chain
        variants:
          - {aa: Serine, cods: 'UCU, UCC, UCA, UCG, AGU, AGC', n: 6, ans: 3, bad: 2, err: 'That lets one tRNA read all four codons that begin with UC, but no base in these rules pairs with all four.', fam: 'Four of the codons begin with UC and two with AG, and no tRNA can serve both groups.', cover: 'The UC group needs two, such as 5′-GGA-3′ for the endings U and C, and 5′-UGA-3′ for A and G. One more, 5′-GCU-3′, reads AGU and AGC.'}
          - {aa: Isoleucine, cods: 'AUU, AUC, AUA', n: 3, ans: 1, bad: 2, err: 'That uses G for two endings and U for the third. Inosine covers all three, and U would also misread AUG.', fam: 'All three codons begin with AU, so they form one group.', cover: 'The endings are U, C and A, which are exactly the partners of inosine. So 5′-IAU-3′ reads all three, and leaves AUG alone.'}
          - {aa: Glycine, cods: 'GGU, GGC, GGA, GGG', n: 4, ans: 2, bad: 1, err: 'Even inosine reads only three endings. It does not pair with G.', fam: 'All four codons begin with GG, so they form one group.', cover: 'No base pairs with all four endings. But 5′-GCC-3′ reads the endings U and C, and 5′-UCC-3′ reads A and G.'}
        prompt: |
          @{aa} has these codons: @{cods}. Use these wobble rules.

          | Anticodon's 5′ base | Codon's third base |
          |---|---|
          | C | G |
          | A | U |
          | G | C or U |
          | U | A or G |
          | I (inosine) | U, C or A |

          What is the smallest number of different anticodons that can read all of these codons and no others?
        number:
          answer: ans
          slips:
            - value: n
              why: That gives every codon its own tRNA. Wobble lets one anticodon read several.
            - value: bad
              why: '@{err}'
        run:
          python: |
            from itertools import combinations
            want = set("@{cods}".split(", "))
            reads = [{s + b for b in ends} for s in {c[:2] for c in want} for ends in ("G", "U", "CU", "AG", "UCA")]
            print(min(k for k in range(1, 5) for c in combinations(reads, k) if set().union(*c) == want))
        steps:
          - title: Group the codons by their first two bases
            text: |
              Those two positions must pair exactly. @{fam}
          - title: Cover the endings with as few wobble bases as possible
            text: |
              @{cover}
          - title: Count the anticodons
            text: |
              All @{n} codons are read with @{plural(ans, "anticodon")}, and no other codon is.
        takeaway: One tRNA can serve several codons, but only if they differ at the third base alone.
      - id: repeating-messages
        title: Cracking a codon with two repeats
        skill: 5
        kind: chain
        variants:
          - {two: AC, three: AAC, ask: CAC, shared: ACA, others: 'AAC, ACA or CAA', a: His, b: Thr, c: Asn, d: Gln}
          - {two: UG, three: UGG, ask: UGU, shared: GUG, others: 'UGG, GGU or GUG', a: Cys, b: Val, c: Gly, d: Trp}
        prompt: |
          In a cell extract, ribosomes start at random points on synthetic RNAs.

          - A long repeat of `@{two}` gives chains in which @{a} and @{b} alternate.
          - A long repeat of `@{three}` gives three kinds of chain: all @{c}, all @{d} and all @{b}.

          From these results alone, what does the codon `@{ask}` specify?
        choice:
          right: It must be @{a}
          wrong:
            - text: It must be @{b}
              why: '@{b} comes from both RNAs, but the repeat of @{three} never contains @{ask}.'
            - text: Either @{a} or @{b} is possible
              why: That is all that the repeat of @{two} shows by itself. The other RNA shares just one codon and one amino acid with it.
            - text: Either @{c} or @{d} is possible
              why: Those come only from the repeat of @{three}, which has no @{ask} in any frame.
        steps:
          - title: List the codons in each RNA
            text: |
              The two-base repeat reads @{shared} and @{ask} by turns. The three-base repeat reads one codon over and over, which is @{others}, depending on the frame.
          - title: Find what the two experiments share
            text: |
              The only codon in both is @{shared}, and the only amino acid in both is @{b}. So @{shared} specifies @{b}.
          - title: Assign the codon that is left
            text: |
              The alternating chain's other amino acid, @{a}, must come from its other codon, @{ask}.
        takeaway: A two-base repeat gives alternating codons, while a three-base repeat gives one codon in each frame.
      - id: suppressor-trna
        title: A tRNA that reads through a stop
        skill: 6
        kind: chain
        variants:
          - {aa: tyrosine, old: GUA, ac: UUA, back: AUU, stem: UA, wob: U, ends: A or G, reads: UAA and UAG, key: PQ, res: 'Both P and Q can sometimes be read through, but UGA still stops R.'}
          - {aa: glutamine, old: CUG, ac: CUA, back: AUC, stem: UA, wob: C, ends: G only, reads: UAG, key: Q, res: 'Only Q can be read through. The stops in P and R are not recognized.'}
          - {aa: tryptophan, old: CCA, ac: UCA, back: ACU, stem: UG, wob: U, ends: A or G, reads: UGA and UGG, key: R, res: 'UGG is not a stop, so the only mutant that is read through is R.'}
        prompt: |
          Three phage mutants have an early stop codon in one gene: UAA in P, UAG in Q and UGA in R. In their host, a spare copy of a @{aa} tRNA has mutated from the anticodon `5'-@{old}-3'` to `5'-@{ac}-3'`, and is still charged. At the wobble position, U pairs with A or G, and C pairs only with G. Which mutants can now make some full-length protein?
        choice:
          pick: key
          options:
            - id: PQ
              text: P and Q
              why: Reading both UAA and UAG needs the anticodon 5′-UUA-3′. This one reads @{reads}.
            - id: Q
              text: Only Q
              why: '@{key == "PQ" ? "The wobble U pairs with G, but it also makes the ordinary pair with the last A of UAA." : "The middle base must pair exactly, and C cannot pair with the A of UAG."}'
            - id: R
              text: Only R
              why: UGA would need a U to pair with G in the middle position. Wobble is allowed only at the codon's third base.
            - id: P
              text: Only P
              why: '@{key == "PQ" ? "UAA is the exact partner, but the wobble U also pairs with the G of UAG." : "This anticodon has a C, which cannot pair with any base of UAA."}'
        run:
          python: |
            ac = "@{ac}"
            pair = dict(zip("ACGU", "UGCA"))
            wobble = {"U": "AG", "C": "G"}
            stops = {"P": "UAA", "Q": "UAG", "R": "UGA"}
            print("".join(k for k, c in stops.items() if c[0] == pair[ac[2]] and c[1] == pair[ac[1]] and c[2] in wobble[ac[0]]))
        steps:
          - title: Line the new anticodon up with a codon
            text: |
              Antiparallel to the message, it reads `3'-@{back}-5'`. Exact pairing at the first two positions requires a codon that begins with @{stem}.
          - title: Apply the wobble rule to the remaining base
            text: |
              The anticodon's 5′ base is @{wob}, which pairs with @{ends}. So the tRNA reads @{reads}.
          - title: Compare with the three stop codons
            text: |
              Where the tRNA pairs with a stop, it can add an amino acid and let the ribosome go on. @{res}
        takeaway: A nonsense suppressor rescues exactly those stop codons that its anticodon can pair with.
