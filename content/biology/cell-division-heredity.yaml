skills:
  - Put the stages of the cell cycle and mitosis in sequence
  - Predict what follows when a checkpoint fails
  - Decide where a life cycle needs mitosis and where it needs meiosis
  - Work out a trait from a pair of alleles, and alleles from a trait
  - Use the pairing rules to find the proportions of bases in DNA
  - Follow information from a gene to a trait
lessons:
  - id: the-cell-cycle
    title: The Cell Cycle
    cards:
      - title: Copy, then divide
        text: |
          A dividing cell spends most of its time in **interphase**. It grows (**G₁**), copies its DNA (**S**) and prepares to divide (**G₂**). After copying, each chromosome is a pair of identical **sister chromatids**, so the cell has twice as much DNA but the same number of chromosomes.

          **Mitosis** (M) then shares the chromatids between two nuclei, and **cytokinesis** splits the cell. Each daughter starts again in G₁.
        figures:
          - alt: A cycle runs from G1 to S to G2 to M and back to G1.
            graph: |
              digraph {
                layout=neato; node [shape=box]
                a [label="G₁: grow", pos="0,0.8!"]; b [label="S: copy DNA", pos="1.9,0.8!"]
                c [label="G₂: prepare", pos="1.9,0!"]; d [label="M: divide", pos="0,0!"]
                a -> b -> c -> d -> a
              }
      - title: The stages of mitosis
        text: |
          In **prophase** the chromosomes coil up tightly, and a **spindle** of fibers starts to form. The nuclear envelope then breaks down, so the fibers can attach. In **metaphase** the chromosomes line up across the middle. In **anaphase** the sisters are pulled to opposite ends, and each now counts as a chromosome. In **telophase** a nucleus forms around each set.

          A cell with 4 chromosomes thus sorts 8 chromatids into two sets of 4.
      - title: Checkpoints
        text: |
          The cycle pauses at **checkpoints** until it is safe to go on. In G₁ the cell checks for a growth signal and for damaged DNA. In G₂ it checks that copying is complete. In metaphase it checks that every chromosome is attached to the spindle from both sides.

          Cancer begins when these controls fail. Some genes act as accelerators, and one copy that is stuck on can push the cycle forward. Others act as brakes, and usually both copies must be lost before the brake fails.
    problems:
      - id: film-of-a-division
        title: Frames from a film of one cell
        skill: 1
        kind: recall
        prompt: |
          A skin cell is filmed through one cycle, starting in G₁. Put these events in order.
        order:
          - text: The DNA is copied
            why: This happens in interphase, while the chromosomes are still loose.
          - text: Chromosomes coil into visible rods
            why: Only finished copies are packed up to be moved.
          - text: Chromosomes line up in the middle
            why: The spindle moves them there once they are compact and attached.
          - text: Sister chromatids are pulled apart
            why: They separate only when every chromosome is in line.
          - text: Two nuclear envelopes form
            why: Each encloses a set that has arrived at one end.
        steps:
          - title: Ask what must be ready before mitosis
            text: |
              Two cells need two sets of instructions, so the DNA is copied in S phase.
          - title: Get the copies ready to be shared
            text: |
              Long threads would tangle, so they coil up in prophase. The spindle lines them up in metaphase.
          - title: Separate and enclose them
            text: |
              The sisters part in anaphase, and a nucleus forms around each set in telophase.
        takeaway: A cell copies, packs, lines up, separates and then encloses its chromosomes.
      - id: failed-checks
        title: Four checks that fail
        skill: 2
        prompt: |
          Each of four cell lines skips one of the checks of the cell cycle. Match the skipped check to its most direct result.
        match:
          - left: Is there a growth signal?
            right: Cells divide when none are needed
            why: The signal is how the body tells a cell that more cells are wanted.
          - left: Is the DNA undamaged before S?
            right: Altered bases get copied
            why: Damage that is not repaired before copying becomes a lasting mutation.
          - left: Has copying finished?
            right: Half-copied chromosomes tear
            why: Sisters that still share an uncopied stretch cannot be pulled apart cleanly.
          - left: Is the spindle fully attached?
            right: A daughter gains a whole chromosome
            why: Two sisters that are not held from both sides can go to the same end.
        steps:
          - title: Ask what comes just after each check
            text: |
              The first two guard the start of DNA copying. The third guards the start of mitosis, and the fourth guards anaphase.
          - title: Let copying start too soon
            text: |
              With no need for a signal, the cell multiplies unasked. With no check for damage, it copies faulty bases.
          - title: Let separation start too soon
            text: |
              Unfinished copies are still joined, so they break when pulled. Finished but badly attached ones stay whole and may go to the wrong cell.
        takeaway: When a checkpoint fails, the next stage starts with its preparations unfinished.
      - id: dna-through-time
        title: Reading a cell's DNA record
        skill: 1
        kind: chain
        variants:
          - {ev: 'building new DNA strands', key: Q, when: 'New strands are built in S phase.', amt: 'The amount of DNA is climbing from one set to two.'}
          - {ev: 'lining up its chromosomes on the spindle', key: R, when: 'Chromosomes line up in metaphase, after copying and before the cell splits.', amt: 'The cell still holds both copies, so its DNA is at the doubled level.'}
        prompt: |
          The graph follows the amount of DNA in one cell, and then in one of its daughters. During which interval is the cell @{ev}?
        figures:
          - alt: DNA is steady at 6 picograms in interval P, rises to 12 in Q, is steady at 12 in R, then drops at once to 6 and is steady in T.
            plot: |
              x 0..28 "Time (h)" step=4
              y 0..15 "DNA per cell (pg)" step=3
              axes height=140
              line 0,6 8,6 16,12 22,12 22,6 28,6
              text 4,7.3 "P"
              text 11,10 "Q"
              text 19,13.3 "R"
              text 25,7.3 "T"
        choice:
          pick: key
          shuffle: false
          options:
            - id: P
              text: Interval P
              why: That is G₁. The cell is growing but has not begun to copy its DNA.
            - id: Q
              text: Interval Q
              why: The rise shows DNA being copied in S phase. Mitosis makes no new DNA.
            - id: R
              text: Interval R
              why: The amount is highest there, but it is steady, so copying has already finished.
            - id: T
              text: Interval T
              why: The cell has already split, and this daughter is in its own G₁.
        steps:
          - title: Place the event in the cycle
            text: |
              @{when}
          - title: Say how much DNA the cell has then
            text: |
              @{amt}
          - title: Find that on the graph
            text: |
              The DNA rises from 6 to 12 pg in Q, and stays at 12 pg through R until the cell splits. The event lies in @{key}.
        takeaway: DNA per cell doubles during S phase and halves only when the cell splits.
      - id: early-anaphase
        title: Dividing before the spindle is ready
        skill: 2
        kind: chain
        variants:
          - {who: human, n: 46, k: 1}
          - {who: mouse, n: 40, k: 2}
          - {who: dog, n: 78, k: 3}
        prompt: |
          A @{who} cell with @{n} chromosomes has a faulty spindle checkpoint. During mitosis, both sister chromatids of @{plural(k, "chromosome")} go to the left-hand daughter. All the other sisters separate normally. How many chromosomes do the two daughters have?
        choice:
          show: '@{it[1]} and @{it[2]}'
          right: {value: '[n + k, n - k]'}
          wrong:
            - value: '[n + k, n]'
              why: Whatever one daughter gains is missing from the other, since no extra copies were made.
            - value: '[n + 2 * k, n - 2 * k]'
              why: That counts both sisters as extra. The left-hand daughter was due to get one of each pair anyway.
            - value: '[n / 2 + k, n / 2 - k]'
              why: That halves the number, as meiosis does. Mitosis shares out @{2 * n} chromatids.
        verify: 'answer[1] == sumOf(f(x) = x <= k ? 2 : 1, 1, n) and sum(answer) == 2 * n'
        steps:
          - title: Share out the chromosomes that behave normally
            text: |
              There are $@{n} - @{k} = @{n - k}$ of them, and each gives one chromatid to each daughter.
          - title: Add the chromatids that went together
            text: |
              The left-hand daughter gets another @{2 * k}, for $@{n - k} + @{2 * k} = @{n + k}$. The other gets none and stays at @{n - k}.
          - title: Check the total
            text: |
              Copying made @{2 * n} chromatids, and $@{n + k} + @{n - k} = @{2 * n}$.
        takeaway: When sisters fail to separate, one daughter's gain is the other's loss.
      - id: brakes-and-accelerators
        title: Which cell ignores its checkpoint
        skill: 2
        kind: chain
        prompt: |
          A cell has two copies of each gene. Protein A pushes a cell past the G₁ checkpoint, but normally only when a growth signal switches it on. Protein B holds the cell at the checkpoint unless active A overrides it. One copy of either gene makes enough protein to do its job. Which cell will divide with **no** growth signal?
        choice:
          right: One in which one of the two A copies is stuck on
          wrong:
            - text: One in which one of the two B copies does not work
              why: Its other copy still makes enough B to hold the checkpoint.
            - text: One in which neither copy of A works at all
              why: That removes the accelerator, so the cell would stay in G₁ even with a signal.
            - text: One that has lost one copy each of A and of B
              why: It still has a working copy of each gene, so it behaves normally.
        steps:
          - title: List the ways past the checkpoint
            text: |
              With no signal, the cell moves on only if A is active anyway, or if there is no B to hold it.
          - title: See what losing one copy does
            text: |
              The remaining copy covers for it. To lose the brake, the cell would have to lose both copies of B.
          - title: See what one overactive copy does
            text: |
              Its protein pushes the cycle forward whatever the normal copy does, so one such change is enough.
        takeaway: One stuck accelerator gene can defeat a checkpoint, but a brake usually fails only when both copies are lost.
  - id: life-cycles-and-alleles
    title: Life Cycles and Alleles
    cards:
      - title: Keeping or halving the number
        text: |
          A **diploid** (2n) cell has two sets of chromosomes, and a **haploid** (n) cell has one. **Mitosis** keeps the number of sets, whether that is one or two, and makes identical cells. **Meiosis** turns a diploid cell into haploid cells that all differ. **Fertilization** joins two haploid gametes.

          In animals, meiosis makes the gametes. In plants it makes **spores**, which grow into a haploid body that makes the gametes later. So go by the number of sets, not by the name of the cell.
      - title: From alleles to a trait
        text: |
          A diploid organism has two **alleles**, or versions, of each gene. They are its **genotype**, and the trait that shows is its **phenotype**.

          A **dominant** allele (B) shows with one copy, so BB and Bb look alike. A **recessive** allele (b) shows only in bb. With **incomplete dominance**, an organism with two different alleles is in between, as with pink flowers from red and white. With **codominance**, both alleles show fully.
      - title: One allele from each parent
        text: |
          Meiosis puts one of a parent's two alleles into each gamete, at random. A **Punnett square** lists the equally likely pairings.

          Here a Bb parent is crossed with a bb parent. Two of the four boxes are bb, so half of the offspring should show the recessive trait. You can also reason backward: any bb offspring proves that **both** parents carry b.
        figures:
          - alt: A Punnett square with B and b across the top, and b and b down the side. Each row reads Bb, bb.
            diagram: |
              height 120
              rect 0,0 4,2.4
              line 2,0 2,2.4
              line 0,1.2 4,1.2
              text 1,2.9 "B"
              text 3,2.9 "b"
              text -0.5,1.8 "b"
              text -0.5,0.6 "b"
              text 1,1.8 "Bb"
              text 3,1.8 "bb"
              text 1,0.6 "Bb"
              text 3,0.6 "bb"
    problems:
      - id: rabbit-coats
        title: Coats from pairs of alleles
        skill: 4
        prompt: |
          Three alleles of one gene affect a rabbit's coat. Full color (F) is dominant to both of the others, and Himalayan (H) is dominant to albino (a). Match each cross to the complete list of coats that its young can have.
        match:
          - left: FH × aa
            right: Full color or Himalayan
            why: The young are Fa or Ha, so the albino parent's allele is always hidden.
          - left: Fa × Fa
            right: Full color or albino
            why: Any F gives full color, and an a from both parents gives an albino.
          - left: Fa × Ha
            right: All three coats
            why: FH and Fa are full color, Ha is Himalayan and aa is albino.
          - left: FF × Ha
            right: Full color only
            why: All the young receive an F, which hides both H and a.
        steps:
          - title: Take one allele from each parent
            text: |
              Each gamete carries one of its parent's two alleles, so list every pairing.

              | Cross | Possible young |
              |---|---|
              | FH × aa | Fa, Ha |
              | Fa × Fa | FF, Fa, aa |
              | Fa × Ha | FH, Fa, Ha, aa |
              | FF × Ha | FH, Fa |
          - title: Let the dominant allele of each pair show
            text: |
              FF, FH and Fa are full color, Ha is Himalayan, and aa is albino. The same allele H is hidden in FH but seen in Ha.
          - title: Collect the coats for each cross
            text: |
              All four crosses can give full color. FH × aa adds Himalayan, Fa × Fa adds albino, Fa × Ha adds both, and FF × Ha adds neither.
        takeaway: An allele is dominant or recessive only in relation to the allele that it is paired with.
      - id: find-the-meiosis
        title: An unfamiliar life cycle
        skill: 3
        variants:
          - {who: a seaweed, a: 'Large body\n2n', b: 'Spore\nn', c: 'Gametes\nn', d: 'Zygote\n2n', s: [2, 1, 1, 2], key: P, say: 'a diploid large body, a haploid spore, haploid gametes and a diploid zygote', note: 'The gametes come later, by mitosis in a small haploid body that grows from the spore.'}
          - {who: a pond alga, a: 'Spore\nn', b: 'Adult\nn', c: 'Gametes\nn', d: 'Zygote\n2n', s: [1, 1, 1, 2], key: S, say: 'a haploid spore, a haploid adult, haploid gametes and a diploid zygote', note: 'The zygote is the only diploid cell, so the adult makes its gametes by mitosis.'}
          - {who: a rockweed, a: 'Embryo\n2n', b: 'Adult\n2n', c: 'Gametes\nn', d: 'Zygote\n2n', s: [2, 2, 1, 2], key: Q, say: 'a diploid embryo, a diploid adult, haploid gametes and a diploid zygote', note: 'As in an animal, the gametes are the only haploid stage.'}
        prompt: |
          The diagram shows the life cycle of @{who}. Along which arrow does meiosis take place?
        figures:
          - alt: A cycle passes through @{say}. Arrows P, Q and R join these in order, and arrow S leads from the zygote back to the start.
            graph: |
              digraph {
                layout=neato; node [shape=box]
                a [label="@{a}", pos="0,1.1!"]; b [label="@{b}", pos="2,1.1!"]
                c [label="@{c}", pos="2,0!"]; d [label="@{d}", pos="0,0!"]
                a -> b [label="P"]; b -> c [label="Q"]; c -> d [label="R"]; d -> a [label="S"]
              }
        choice:
          pick: key
          shuffle: false
          options:
            - id: P
              text: Arrow P
              why: The number of sets is the same at both ends of P, so this is growth by mitosis.
            - id: Q
              text: Arrow Q
              why: Animals make gametes by meiosis, but here they come from cells that are already haploid.
            - id: R
              text: Arrow R
              why: R doubles the number of sets. That is fertilization.
            - id: S
              text: Arrow S
              why: Both ends of S are diploid, so the zygote divides by mitosis.
        verify: 'j = answer == "P" ? 1 : answer == "Q" ? 2 : answer == "R" ? 3 : 4; s[j] == 2 * s[mod(j, 4) + 1]'
        steps:
          - title: Recall how each process changes the number of sets
            text: |
              Mitosis keeps it the same, fertilization doubles it, and meiosis halves it.
          - title: Look for the arrow that halves it
            text: |
              Only arrow @{key} leads from 2n to n.
          - title: Check against the rest of the cycle
            text: |
              @{note}
        takeaway: Meiosis lies wherever a life cycle passes from diploid to haploid.
      - id: fern-sperm
        title: Chromosomes in a fern's sperm
        skill: 3
        kind: chain
        variants:
          - {N: 44}
          - {N: 104}
          - {N: 72}
        prompt: |
          The cells of a fern's leaf are diploid, with @{N} chromosomes. The leaf makes spores by meiosis. Each spore grows into a tiny plant that makes sperm, and a sperm later fuses with an egg to start a new leafy fern. How many chromosomes are in a sperm, and which kind of division makes it?
        choice:
          show: '@{it[1]}, made by @{it[2] == 1 ? "mitosis" : "meiosis"}'
          right: {value: '[N / 2, 1]'}
          wrong:
            - value: '[N / 2, 2]'
              why: That is how animals make sperm. The tiny plant already has @{N / 2}, so no halving is needed.
            - value: '[N / 4, 2]'
              why: That halves the number twice. Fertilization would then give only @{N / 2}, not the @{N} of a leafy fern.
            - value: '[N, 1]'
              why: Growing from a spore does not restore the second set. Only fertilization does.
        verify: 2 * answer[1] == N and (N / 2) / answer[2] == answer[1]
        steps:
          - title: Follow the number into the tiny plant
            text: |
              Meiosis gives each spore $@{N}/2 = @{N / 2}$ chromosomes. Growth is by mitosis, so every cell of the tiny plant has @{N / 2}.
          - title: Work back from the next generation
            text: |
              A sperm and an egg must add up to @{N}, so each needs @{N / 2}.
          - title: Choose the division that links the two
            text: |
              Cells with @{N / 2} chromosomes make sperm with @{N / 2}. A division that keeps the number is mitosis.
        takeaway: A haploid organism makes its gametes by mitosis.
      - id: count-the-offspring
        title: A cross between two tall plants
        skill: 4
        kind: chain
        variants:
          - {N: 240}
          - {N: 360}
          - {N: 520}
        prompt: |
          In peas, the allele for tall stems (T) is dominant to that for dwarf stems (t). Two tall plants, each of which had one dwarf parent, are crossed. Of @{N} offspring, how many are expected to be tall?
        number:
          answer: 3 * N / 4
          slips:
            - value: N
              why: That treats the tall parents as TT. Each received a t from its dwarf parent.
            - value: N / 4
              why: That counts just one box of the four. Both TT and Tt plants are tall.
            - value: N / 2
              why: That counts only the Tt offspring. The TT offspring are tall too.
        verify: near(answer / N, 1 - binomialPmf(0, 2, 0.5))
        steps:
          - title: Work out the genotypes of the two plants
            text: |
              A dwarf parent is tt and can give only t. Each plant is tall, so its other allele is T. Both are Tt.
          - title: Pair their gametes
            text: |
              Each gives T or t equally often. Three of the four pairings include a T, and so are tall.
            figures:
              - alt: A Punnett square for Tt with Tt holds TT, Tt, Tt and tt.
                diagram: |
                  height 120
                  rect 0,1.2 2,2.4 "TT" green fill
                  rect 2,1.2 4,2.4 "Tt" green fill
                  rect 0,0 2,1.2 "Tt" green fill
                  rect 2,0 4,1.2 "tt"
                  text 1,2.9 "T"
                  text 3,2.9 "t"
                  text -0.5,1.8 "T"
                  text -0.5,0.6 "t"
          - title: Apply that share to the offspring
            text: |
              The expected number of tall plants is
              $$\frac34 \times @{N} = @{3 * N / 4}$$
        takeaway: An organism with a dominant trait and a recessive parent must carry one allele of each kind.
      - id: next-childs-blood
        title: Blood types in a family
        skill: 4
        kind: chain
        variants:
          - {mom: A, dad: B, kid: O, ask: AB, gm: AO, gd: BO, m: [1, 0], d: [2, 0], t: 3, p: 1/4, list: 'AB, AO, BO and OO', types: 'AB, A, B and O', key: quarter, infer: 'A type O child is OO, so each parent carries an O.'}
          - {mom: A, dad: AB, kid: B, ask: A, gm: AO, gd: AB, m: [1, 0], d: [1, 2], t: 1, p: 1/2, list: 'AA, AB, AO and BO', types: 'A, AB, A and B', key: half, infer: 'A type B child has no A allele, so the mother must have given an O.'}
          - {mom: B, dad: B, kid: O, ask: B, gm: BO, gd: BO, m: [2, 0], d: [2, 0], t: 2, p: 3/4, list: 'BB, BO, BO and OO', types: 'B, B, B and O', key: most, infer: 'A type O child is OO, so each parent carries an O.'}
        prompt: |
          For human blood type, alleles A and B are codominant, and both are dominant to O. A mother has type @{mom} blood and a father has type @{dad}. Their first child has type @{kid}. What is the chance that their next child has type @{ask}?
        choice:
          pick: key
          shuffle: false
          options:
            - id: quarter
              text: 25%
              why: That counts only one pairing, but more than one of the four gives type @{ask}, because O is hidden.
            - id: half
              text: 50%
              why: '@{key == "quarter" ? "That gives one parent two identical alleles, but the first child shows that both carry O." : "That counts only the BO children. A BB child has type B too."}'
            - id: most
              text: 75%
              why: '@{key == "quarter" ? "That counts every child who is not type O. Type AB needs both A and B." : "That counts every child with an A allele, but A with B gives type AB."}'
            - id: all
              text: 100%
              why: The first child has type @{kid}, so these parents can have children of more than one type.
        verify: 'hits = countOf(f(x) = bitOr(m[mod(x, 2) + 1], d[floor(x / 2) + 1]) == t, 0, 3); answer == ["quarter", "half", "most", "all"][hits]'
        steps:
          - title: Use the first child to uncover hidden alleles
            text: |
              @{infer} The mother is @{gm} and the father is @{gd}.
          - title: List the four equally likely pairings
            text: |
              Taking one allele from each parent gives @{list}.
          - title: Turn the genotypes into blood types
            text: |
              Those are types @{types}. Each child is a new draw, so the chance of type @{ask} is $@{frac(p)} = @{100 * p}\%$.
        takeaway: A child's phenotype can reveal a recessive allele that a parent's phenotype hides.
  - id: from-dna-to-trait
    title: From DNA to Trait
    cards:
      - title: Bases come in pairs
        text: |
          DNA has two strands. Adenine (A) on one always faces thymine (T) on the other, held by two hydrogen bonds. Guanine (G) faces cytosine (C), held by three.

          So in the whole molecule, A equals T and G equals C. If 35% of the bases are A, another 35% are T, and the remaining 30% is 15% G and 15% C. A **single** strand need not have equal amounts, since its partners are on the other strand.
        figures:
          - alt: One strand reads A, A, G, C, A. Its partner reads T, T, C, G, T.
            diagram: |
              height 100
              line 0,2.6 8,2.6 blue thick
              line 0,0 8,0 orange thick
              text 1,2.1 "A"
              text 2.5,2.1 "A"
              text 4,2.1 "G"
              text 5.5,2.1 "C"
              text 7,2.1 "A"
              text 1,0.5 "T"
              text 2.5,0.5 "T"
              text 4,0.5 "C"
              text 5.5,0.5 "G"
              text 7,0.5 "T"
              line 1,0.95 1,1.65 dotted
              line 2.5,0.95 2.5,1.65 dotted
              line 4,0.95 4,1.65 dotted
              line 5.5,0.95 5.5,1.65 dotted
              line 7,0.95 7,1.65 dotted
      - title: DNA to RNA to protein
        text: |
          In **transcription**, one strand of a gene, the **template**, is used to build a messenger RNA (mRNA) by base pairing. RNA uses uracil (U) in place of T. In a eukaryote, the mRNA then leaves the nucleus.

          In **translation**, a ribosome reads the mRNA three bases at a time. Each such **codon** stands for one amino acid. The template TAC gives the codon AUG, which stands for methionine.
      - title: Proteins make the trait
        text: |
          A gene does not contain a color or a shape. It specifies a protein, and the protein's work produces the trait. Often the protein is an enzyme for one step of a pathway.

          If an enzyme is missing, the pathway stops there, and the substance just before that step builds up. One working allele usually makes enough enzyme, which is why broken alleles tend to be recessive.
    problems:
      - id: gene-to-petal
        title: How a gene colors a petal
        skill: 6
        kind: recall
        prompt: |
          A petunia has a gene that makes its petals purple. Put the events that link the gene to the color in order.
        order:
          - text: A strand of DNA is used to build RNA
            why: The gene stays in the nucleus, so its message must be copied.
          - text: The mRNA leaves the nucleus
            why: The finished message has to reach the ribosomes in the cytoplasm.
          - text: A ribosome joins amino acids
            why: It takes their order from the codons of the mRNA.
          - text: The finished chain takes its working shape
            why: The order of the amino acids decides how the enzyme folds.
          - text: A colorless compound becomes a pigment
            why: Only the folded enzyme can speed up this reaction.
        steps:
          - title: Get the message out of the nucleus
            text: |
              Transcription copies the gene into mRNA, which travels to the cytoplasm.
          - title: Turn the message into a tool
            text: |
              A ribosome translates it into a chain of amino acids, which folds into an enzyme.
          - title: Let the tool make the trait
            text: |
              The pigment is not a protein. It is the product of the reaction that the enzyme speeds up.
        takeaway: Information flows from DNA to RNA to protein, and the protein's work is what we see.
      - id: other-bases
        title: One base from another
        skill: 5
        variants:
          - {who: a sea urchin, giv: adenine, mate: thymine, ask: cytosine, oth: guanine, p: 32}
          - {who: a soil bacterium, giv: guanine, mate: cytosine, ask: thymine, oth: adenine, p: 36}
          - {who: wheat, giv: cytosine, mate: guanine, ask: adenine, oth: thymine, p: 23}
        prompt: |
          In double-stranded DNA from @{who}, @{p}% of the bases are @{giv}. What percentage are @{ask}?
        number:
          answer: 50 - p
          unit: '%'
          slips:
            - value: p
              why: That is the share of @{mate}, the base that pairs with @{giv}.
            - value: 100 - 2 * p
              why: That is @{ask} and @{oth} together. Each is half of it.
        verify: sum([p, p, answer, answer]) == 100
        steps:
          - title: Find the partner of the given base
            text: |
              Every @{giv} faces a @{mate}, so the two make up $2 \times @{p} = @{2 * p}$ percent of the bases.
          - title: See what is left for the other pair
            text: |
              The remaining $100 - @{2 * p} = @{100 - 2 * p}$ percent is @{ask} and @{oth}.
          - title: Split it equally
            text: |
              Those two also pair one to one, so each is $@{100 - 2 * p}/2 = @{50 - p}$ percent.
        takeaway: In double-stranded DNA, the share of any one base fixes the other three.
      - id: read-a-template
        title: Decoding six bases
        skill: 6
        kind: chain
        variants:
          - {dna: AAA CCG, rna: UUU GGC, a: Phe, b: Gly, c: Lys, d: Pro}
          - {dna: GGC TTT, rna: CCG AAA, a: Pro, b: Lys, c: Gly, d: Phe}
          - {dna: TTT CCG, rna: AAA GGC, a: Lys, b: Gly, c: Phe, d: Pro}
        prompt: |
          Two triplets on the **template** strand of a gene are transcribed from left to right: `@{dna}`.

          | mRNA codon | Amino acid |
          |---|---|
          | AAA | Lys |
          | CCG | Pro |
          | GGC | Gly |
          | UUU | Phe |

          Which amino acids do they add to the protein, in order?
        choice:
          right: '@{a}, then @{b}'
          wrong:
            - text: '@{c}, then @{d}'
              why: That reads the template as if it were the message. The mRNA is its complement.
            - text: '@{b}, then @{a}'
              why: The codons are right, but a ribosome reads them in the order in which they were made.
            - text: '@{d}, then @{c}'
              why: That reverses the template without pairing its bases. The mRNA is built from their partners.
        steps:
          - title: Check which molecule the table is for
            text: |
              It lists mRNA codons, so the DNA must be transcribed before anything is looked up.
          - title: Pair each base with its RNA partner
            text: |
              A gives U, T gives A, G gives C and C gives G. So `@{dna}` gives `@{rna}`.
          - title: Translate the codons in order
            text: |
              The table gives @{a} for the first codon and @{b} for the second.
        takeaway: Transcribe a template into mRNA before you use a codon table.
      - id: one-strand-to-both
        title: From one strand to the whole molecule
        skill: 5
        kind: chain
        variants:
          - {A: 20, G: 30, C: 14}
          - {A: 34, G: 18, C: 22}
          - {A: 15, G: 25, C: 35}
        let:
          T: 100 - A - G - C
        prompt: |
          In **one strand** of a DNA molecule, @{A}% of the bases are adenine, @{G}% are guanine and @{C}% are cytosine. What percentage of the bases in the whole **double-stranded** molecule are adenine?
        number:
          answer: (A + T) / 2
          unit: '%'
          slips:
            - value: A
              why: That assumes that the two strands are alike. The second has an A wherever the first has a T.
            - value: A + T
              why: That adds the two strands' percentages, but the whole molecule has twice as many bases as one strand.
            - value: T
              why: That is the adenine in the second strand alone.
        verify: 2 * answer + G + C == 100
        steps:
          - title: Complete the first strand
            text: |
              Picture it as 100 bases. Its thymines number
              $$100 - @{A} - @{G} - @{C} = @{T}$$
          - title: Count the adenines on the second strand
            text: |
              Each of those thymines faces an adenine, so the second strand has @{T}.
          - title: Pool the two strands
            text: |
              Together they have 200 bases.
              $$\frac{@{A} + @{T}}{200} = @{(A + T) / 2}\%$$
        takeaway: The pairing rules link one strand to the other, not the bases within a single strand.
      - id: pigment-pathway
        title: Two genes and one color
        skill: 6
        kind: chain
        variants:
          - {g: aaBb, key: white, one: 'With aa, the plant has no working enzyme 1. With Bb, it has enzyme 2.', two: 'The white compound is never converted, so enzyme 2 has nothing to work on.', res: white}
          - {g: Aabb, key: yellow, one: 'With Aa, the plant has working enzyme 1. With bb, it has no enzyme 2.', two: 'The white compound is turned into the yellow one, which can go no further.', res: yellow}
          - {g: AaBb, key: red, one: 'With Aa and Bb, the plant has one working allele for each enzyme, which is enough.', two: 'The white compound is turned into the yellow one, and that into the red one.', res: red}
        prompt: |
          A flower makes its pigment by the pathway shown. Allele A codes for enzyme 1 and allele B for enzyme 2. Alleles a and b give no working enzyme. One working allele makes enough enzyme to convert all of its substrate. What color are the flowers of a plant with the genotype @{g}?
        figures:
          - alt: Enzyme 1 turns a white compound into a yellow one. Enzyme 2 turns the yellow compound into a red one.
            graph: |
              digraph {
                rankdir=LR; node [shape=box]; ranksep=0.4
                White -> Yellow [label="1"]; Yellow -> Red [label="2"]
              }
        choice:
          pick: key
          options:
            - id: white
              text: White
              why: One A allele makes enough enzyme 1 to use up the white compound.
            - id: yellow
              text: Yellow
              why: '@{key == "white" ? "The yellow compound is made by enzyme 1, which this plant lacks." : "One B allele makes enough enzyme 2 to use up the yellow compound."}'
            - id: red
              text: Red
              why: Red needs both steps, and this plant has a working enzyme for only one of them.
            - id: orange
              text: Orange
              why: A blend would need some yellow converted and some left over. Here each step runs fully or not at all.
        steps:
          - title: Turn the genotype into a list of enzymes
            text: |
              @{one}
          - title: Run the pathway from its start
            text: |
              @{two}
          - title: See which compound is left
            text: |
              The petals take the color of the last compound that is reached, so they are @{res}.
        takeaway: A pathway stops at its earliest missing enzyme, whatever the later genes say.
