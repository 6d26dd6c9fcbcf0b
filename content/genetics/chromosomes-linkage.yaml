skills:
  - Count chromosomes and chromatids through meiosis
  - Trace an extra chromosome to the division that failed
  - Predict the gametes of an inversion or translocation carrier
  - Convert between recombinant offspring and map distance
  - Put linked genes in order and map them
  - Measure and use crossover interference
lessons:
  - id: meiosis-and-its-errors
    title: Meiosis and Its Errors
    cards:
      - title: Count the centromeres
        text: |
          After replication, a chromosome has two **sister chromatids**, but counts as one until they part. A diploid cell has $2n$ chromosomes, in pairs of **homologs** that match in size and shape.

          In **meiosis I**, homologs pair up as **bivalents** and go to opposite poles. Each daughter has $n$ chromosomes, still with two chromatids. In **meiosis II**, these line up singly and the sisters separate.

          A fly with $2n = 8$ has 4 bivalents and 16 chromatids at metaphase I. Each cell at metaphase II has 4 chromosomes and 8 chromatids.
      - title: Two ways to fail
        text: |
          In **nondisjunction**, two copies that should separate go to the same pole.

          If this happens in meiosis I, two of the four gametes get **both homologs**, and two get neither. If it happens in one cell in meiosis II, one gamete gets **two sister copies**, one gets none, and the other two are normal.

          A marker beside the centromere tells these apart, since crossovers rarely separate it from the centromere. An Aa parent gives an Aa gamete by an error in meiosis I, but AA or aa by an error in meiosis II.
        figures:
          - alt: An Aa cell divides normally in meiosis I. In meiosis II the cell with the A chromosome fails, giving an AA gamete and an empty one. The other cell gives two normal a gametes.
            graph: |
              digraph {
                node [shape=box]; ranksep=0.3; nodesep=0.2; ordering=out
                p [label="Aa parent"]; l [label="A sisters"]; r [label="a sisters"]
                g1 [label="AA", color=orange]; g2 [label="None", color=orange]; g3 [label="a"]; g4 [label="a"]
                p -> l; p -> r; l -> g1; l -> g2; r -> g3; r -> g4
              }
    problems:
      - id: counts-by-stage
        title: Four cells from one testis
        skill: 1
        variants:
          - {who: cat, n: 19}
          - {who: horse, n: 32}
        prompt: |
          A @{who} has $2n = @{2 * n}$. Match each of its cells to the numbers of chromosomes and of chromosomal DNA molecules (double helices) that it holds.
        match:
          - left: A diploid cell in G₁
            right: '@{2 * n} chromosomes, @{2 * n} molecules'
            why: It has both sets, and nothing has been copied yet.
          - left: A cell at metaphase I
            right: '@{2 * n} chromosomes, @{4 * n} molecules'
            why: Replication has doubled the DNA without changing the number of chromosomes.
          - left: A cell at metaphase II
            right: '@{n} chromosomes, @{2 * n} molecules'
            why: The homologs have parted, but each chromosome still has two chromatids.
          - left: A sperm cell
            right: '@{n} chromosomes, @{n} molecules'
            why: It has one chromatid from each chromosome of one set.
        steps:
          - title: See what replication changes
            text: |
              The @{2 * n} chromosomes of G₁ are one DNA molecule each. After S phase each has two chromatids, so metaphase I has $2 \times @{2 * n} = @{4 * n}$ molecules.
          - title: Separate the homologs
            text: |
              Meiosis I halves both counts, leaving @{n} chromosomes and @{2 * n} molecules in each cell.
          - title: Separate the sisters
            text: |
              In meiosis II each chromatid becomes a chromosome, so a sperm has @{n} of each.
        takeaway: Meiosis I halves the number of chromosomes, and meiosis II halves only the DNA per cell.
      - id: cell-at-the-plate
        title: A dividing cell with no label
        skill: 1
        prompt: |
          The drawing shows all the chromosomes in a normal cell from a diploid female animal. What stage is this, and what is her diploid number?
        figures:
          - alt: Four chromosomes, all of different lengths, lie in single file midway between two spindle poles. Each has two chromatids, and is attached to both poles.
            diagram: |
              height 200
              ellipse 0,0 5.2 4.6 gray
              line -4.4,0 0,2.8 4.4,0 gray thin
              line -4.4,0 0,0.4 4.4,0 gray thin
              line -4.4,0 0,-1.5 4.4,0 gray thin
              line -4.4,0 0,-2.9 4.4,0 gray thin
              line -0.4,4 0,2.8 -0.4,1.6 blue thick
              line 0.4,4 0,2.8 0.4,1.6 blue thick
              line -0.4,1.25 0,0.4 -0.4,-0.45 blue thick
              line 0.4,1.25 0,0.4 0.4,-0.45 blue thick
              line -0.35,-0.95 0,-1.5 -0.35,-2.05 blue thick
              line 0.35,-0.95 0,-1.5 0.35,-2.05 blue thick
              line -0.28,-2.62 0,-2.9 -0.28,-3.18 blue thick
              line 0.28,-2.62 0,-2.9 0.28,-3.18 blue thick
              point -4.4,0
              point 4.4,0
        choice:
          right: Metaphase II, with $2n = 8$
          wrong:
            - text: Mitotic metaphase, with $2n = 4$
              why: A diploid cell would hold two matching pairs, but these four chromosomes all differ.
            - text: Metaphase I, with $2n = 8$
              why: That takes each X shape for a pair of homologs. A bivalent has four chromatids, and these have two.
            - text: Metaphase II, with $2n = 16$
              why: That counts the eight chromatids as the haploid set. Joined sisters are one chromosome.
        steps:
          - title: Look at how the chromosomes line up
            text: |
              They are in single file, with two chromatids each. There are no bivalents, so this is mitosis or meiosis II.
          - title: Look for homologs
            text: |
              No two are the same length, so the cell has only one set. It has already been through meiosis I.
          - title: Rebuild the diploid number
            text: |
              Four centromeres mean $n = 4$, so her body cells have $2 \times 4 = 8$ chromosomes.
        takeaway: Meiosis II looks like mitosis, except that no chromosome has a homolog in the cell.
      - id: source-of-a-trisomy
        title: Where a third chromosome came from
        skill: 2
        variants:
          - {m: [11, 14], d: [12, 16], k: [11, 14, 16], key: m1, who: mother, two: '11 and 14', one: 16, same: 0}
          - {m: [11, 14], d: [12, 16], k: [12, 12, 14], key: p2, who: father, two: '12 and 12', one: 14, same: 1}
          - {m: [10, 13], d: [13, 15], k: [10, 10, 13], key: m2, who: mother, two: '10 and 10', one: 13, same: 1}
          - {m: [10, 10], d: [13, 15], k: [10, 13, 15], key: p1, who: father, two: '13 and 15', one: 10, same: 0}
        prompt: |
          A child has trisomy 21, caused by one error in meiosis. The family is typed for a marker so close to that chromosome's centromere that crossovers can be ignored.

          | Person | Alleles |
          |---|---|
          | Mother | @{m} |
          | Father | @{d} |
          | Child | @{k} |

          Where did the nondisjunction happen?
        choice:
          pick: key
          options:
            - id: m1
              text: In the mother, at meiosis I
              why: 'The egg would carry both of her homologs, with alleles @{m[1]} and @{m[2]}, and the father would supply the third. That cannot give @{k}.'
            - id: m2
              text: In the mother, at meiosis II
              why: The child would have two identical copies of one of her alleles, and does not.
            - id: p1
              text: In the father, at meiosis I
              why: The child would have both of his alleles, @{d[1]} and @{d[2]}, and has only one of them.
            - id: p2
              text: In the father, at meiosis II
              why: The child would have two identical copies of one of his alleles, and does not.
        run:
          python: |
            m, d, k = @{m}, @{d}, @{k}
            for name, a, b in (("m", m, d), ("p", d, m)):
                if any(sorted(a + [y]) == k for y in b):
                    print(name + "1")
                if any(sorted([x, x, y]) == k for x in a for y in b):
                    print(name + "2")
        steps:
          - title: Divide the child's alleles between the two gametes
            text: |
              Each parent gave at least one. The only split that works has @{two} from the @{who}, and @{one} from the other parent.
          - title: Decide whether the two copies are homologs or sisters
            text: |
              The @{who} is heterozygous. @{same == 1 ? "Two identical alleles must therefore be on sister copies of one chromosome." : "Two different alleles must therefore be on the two homologs."}
          - title: Name the division that should have parted them
            text: |
              @{same == 1 ? "Sisters separate in meiosis II" : "Homologs separate in meiosis I"}, so that division failed in the @{who}.
        takeaway: Two different centromeres from one parent point to meiosis I, and two identical ones to meiosis II.
      - id: sperm-with-two
        title: Counting errors from abnormal sperm
        skill: 2
        kind: chain
        variants:
          - {xy: 24, xx: 10, yy: 8}
          - {xy: 30, xx: 4, yy: 6}
          - {xy: 20, xx: 14, yy: 16}
        prompt: |
          Fluorescent probes reveal the sperm that have two sex chromosomes in a large sample from an XY man.

          | Sperm | Number |
          |---|---|
          | XY | @{xy} |
          | XX | @{xx} |
          | YY | @{yy} |

          Assume that all products of meiosis survive equally, and that no meiosis has more than one error. Estimate the percentage of the nondisjunction **events** that happened in meiosis I.
        number:
          answer: 100 * (xy / 2) / (xy / 2 + xx + yy)
          unit: '%'
          slips:
            - value: 100 * xy / (xy + xx + yy)
              why: That is the share of these sperm that are XY. One error in meiosis I makes two such sperm, while one in meiosis II makes only one XX or YY.
            - value: 100 * (xx + yy) / (xy / 2 + xx + yy)
              why: That is the share in meiosis II. XX and YY sperm hold sister copies.
        verify: near(2 * answer / (100 - answer), xy / (xx + yy))
        steps:
          - title: Assign each kind of sperm to a division
            text: |
              X and Y pair and separate in meiosis I, so XY sperm come from errors there. XX and YY sperm hold sisters that failed to part in meiosis II.
          - title: Convert sperm into events
            text: |
              After an error in meiosis I, the cell with X and Y divides again to give two XY sperm, so these count as $@{xy}/2 = @{xy / 2}$ events. An error in meiosis II gives just one sperm with two copies, so those count as $@{xx} + @{yy} = @{xx + yy}$.
          - title: Take the share of all the events
            text: |
              Sampling thins both kinds of sperm equally, so it does not affect the ratio.
              $$\frac{@{xy / 2}}{@{xy / 2} + @{xx + yy}} = @{100 * (xy / 2) / (xy / 2 + xx + yy)}\%$$
        takeaway: An error in meiosis I spoils all four gametes, but an error in meiosis II spoils only two.
      - id: hybrid-pairing
        title: Paired and unpaired chromosomes in a hybrid
        skill: 1
        kind: chain
        variants:
          - {crop: wheat, b: 14, u: 7}
          - {crop: mustard, b: 10, u: 8}
          - {crop: mustard, b: 9, u: 10}
        prompt: |
          Two fertile species of @{crop}, P and Q, are crossed. At metaphase I, the hybrid's cells show @{b} bivalents and @{u} unpaired chromosomes. Every chromosome from Q has paired with one from P. How many **chromatids** are in a cell of species P at its own metaphase I?
        number:
          answer: 4 * (b + u)
          slips:
            - value: 2 * (b + u)
              why: That is the number of chromosomes in P. At metaphase I, each has two chromatids.
            - value: 2 * (2 * b + u)
              why: That counts the chromatids in the hybrid, which has a smaller set from Q.
            - value: 4 * b
              why: That is the count for Q. The unpaired chromosomes came from P too.
        verify: answer / 4 + b == sum([b, b, u])
        steps:
          - title: Trace the hybrid's chromosomes to the two gametes
            text: |
              Each bivalent has one chromosome from each species. All of Q's are paired, so the unpaired ones came from P. P's gamete carried $@{b} + @{u} = @{b + u}$.
          - title: Rebuild a body cell of that species
            text: |
              A gamete has half of the chromosomes, so P has $2 \times @{b + u} = @{2 * (b + u)}$.
          - title: Allow for replication
            text: |
              At metaphase I, all of them are still in one cell and each has two chromatids.
              $$2 \times @{2 * (b + u)} = @{4 * (b + u)}$$
        takeaway: Pairing in a hybrid shows which chromosomes its two parents have in common.
  - id: crossovers-and-rearrangements
    title: Crossovers and Rearrangements
    cards:
      - title: Recombinants measure distance
        text: |
          **Linked** genes stay together unless a crossover falls between them. A double heterozygote can be AB/ab or Ab/aB, where the slash separates its two chromosomes. In a testcross, the two large classes show these **parental** combinations, and the two small classes are **recombinant**.

          Over short distances, 1% recombinants is one **centimorgan** (cM). With 9 and 11 recombinants among 250 offspring,
          $$\frac{9 + 11}{250} = 8\%$$
          so the genes are 8 cM apart. Each recombinant type makes up 4% of the gametes, and each parental type 46%.
      - title: Crossing over inside an inversion
        text: |
          An inverted segment pairs with its normal homolog by forming a loop. A crossover in the loop involves two of the four chromatids, and leaves each with one end duplicated and the other missing.

          If the inversion includes the centromere (**pericentric**), each of those chromatids has one centromere. If it does not (**paracentric**), the centromere is part of a duplicated end, so one chromatid has two and the other has none. Either way, the recombinants rarely give living offspring. A crossover outside the loop does no harm.
      - title: Translocations must travel as a set
        text: |
          In a **reciprocal translocation**, two different chromosomes swap ends. A heterozygote's gamete is balanced only if it gets both normal chromosomes or both translocated ones. In plants the other gametes, about half, die, so the heterozygote is **semisterile**.

          A **Robertsonian translocation** fuses the long arms of two chromosomes, such as human 14 and 21. A carrier is healthy with 45 chromosomes. To judge a zygote, count its copies of each long arm, whether free or fused.
    problems:
      - id: two-point-distance
        title: A distance from four classes
        skill: 4
        variants:
          - {c: [46, 209, 201, 44], phase: Ab/aB, rec: AB and ab, r1: 46, r2: 44}
          - {c: [347, 50, 46, 357], phase: AB/ab, rec: Ab and aB, r1: 50, r2: 46}
          - {c: [19, 283, 275, 23], phase: Ab/aB, rec: AB and ab, r1: 19, r2: 23}
        let:
          N: sum(c)
        prompt: |
          A female fly of genotype Aa Bb is crossed with an aa bb male.

          | Offspring | Number |
          |---|---|
          | Aa Bb | @{c[1]} |
          | Aa bb | @{c[2]} |
          | aa Bb | @{c[3]} |
          | aa bb | @{c[4]} |

          Taking 1% recombination as 1 cM, how far apart are the two genes?
        number:
          answer: 100 * (r1 + r2) / N
          unit: cM
          slips:
            - value: 100 - 100 * (r1 + r2) / N
              why: That counts the two large classes, which are the parental ones. Recombinants are never the clear majority.
            - value: 100 * (r1 + r2) / (N - r1 - r2)
              why: That divides by the parental offspring only. The recombinants are a share of all @{N}.
            - value: 50 * (r1 + r2) / N
              why: That is the average share of one recombinant class. Both classes count.
        verify: near(1 - answer / 50, abs(c * [1, -1, -1, 1]) / sum(c))
        steps:
          - title: Find how the mother's alleles were arranged
            text: |
              The father gives only a and b, so each offspring shows one egg. The two largest classes are her unchanged chromosomes, so she is @{phase}.
          - title: Count the recombinants
            text: |
              Her @{rec} eggs needed a crossover. They gave $@{r1} + @{r2} = @{r1 + r2}$ of the @{N} offspring.
          - title: Convert the share into a distance
            text: |
              $$\frac{@{r1 + r2}}{@{N}} = @{100 * (r1 + r2) / N}\%$$
              So the genes are @{100 * (r1 + r2) / N} cM apart.
        takeaway: Let the counts tell you which classes are parental, since the dominant alleles need not start out together.
      - id: robertsonian-eggs
        title: Four eggs from a translocation carrier
        skill: 3
        prompt: |
          A healthy woman has one normal chromosome 14, one normal 21, and a fused chromosome made of the long arms of 14 and 21. Match what an egg receives to the result after a normal sperm fertilizes it.
        match:
          - left: The fused chromosome only
            right: Healthy, with 45 chromosomes
            why: The fused chromosome stands in for one 14 and one 21, so the child is a balanced carrier.
          - left: The normal 14 and the normal 21
            right: Healthy, with 46 chromosomes
            why: This egg is the same as one from a woman with no translocation.
          - left: The fused chromosome and the normal 21
            right: Down syndrome, with 46 chromosomes
            why: With the sperm's copy, there are three long arms of 21, one of them attached to 14.
          - left: The normal 14 only
            right: Not viable, with 45 chromosomes
            why: The only 21 comes from the sperm, and that monosomy is lethal.
        steps:
          - title: Count the long arms in each egg
            text: |
              A balanced egg has one long arm of 14 and one of 21. The fused chromosome alone supplies that, and so do the two normal ones together.
          - title: Add the sperm to the unbalanced eggs
            text: |
              The sperm brings one 14 and one 21. The egg with the fused chromosome and a free 21 ends with three copies of 21. The egg with only 14 ends with one.
          - title: Count the separate chromosomes
            text: |
              An egg with two of these chromosomes has the usual 23, giving 46. An egg with only one has 22, giving 45.
        takeaway: Health depends on the dose of each chromosome arm, not on the number of separate chromosomes.
      - id: crossover-and-inversion
        title: One crossover in an inversion carrier
        skill: 3
        kind: chain
        variants:
          - {c1: 2, c2: 2, cen: 'On both, the centromere lies between A and the next gene.', at1: C, at2: D, key: bridge, one: 'The crossover between C and D lies inside it, and the centromere lies outside.', two: 'Starting from A and switching homologs at the crossover gives A B C D E A. The other recombinant is F B C D E F.', res: 'The centromere is next to A, so one recombinant has two centromeres and the other has none.'}
          - {c1: 4, c2: 8, cen: 'On both, the centromere lies between B and C.', at1: C, at2: D, key: dup, one: 'The crossover between C and D lies inside it, and so does the centromere.', two: 'Starting from A and switching homologs at the crossover gives A B C D E A. The other recombinant is F B C D E F.', res: 'Each has the stretch from B to C once, and so has one centromere. But each has one end twice and lacks the other.'}
          - {c1: 4, c2: 8, cen: 'On both, the centromere lies between B and C.', at1: A, at2: the nearer end of the inversion, key: fine, one: 'The centromere lies inside it, but the crossover lies outside.', two: 'The homologs run in the same direction there, so they just swap their A ends. The recombinants read A E D C B F and A B C D E F.', res: 'Each has every gene once, and one centromere.'}
        prompt: |
          A plant has the two homologs shown, with the centromeres marked as dots. They pair gene for gene along their whole length, and a single crossover occurs between @{at1} and @{at2}. What are the two **recombinant** chromatids like?
        figures:
          - alt: One homolog reads A, B, C, D, E, F. The other reads A, E, D, C, B, F. @{cen}
            diagram: |
              height 110
              line 0,2 12,2 blue thick
              line 0,0 12,0 orange thick
              point @{c1},2
              point @{c2},0
              text 1,2.7 "A"
              text 3,2.7 "B"
              text 5,2.7 "C"
              text 7,2.7 "D"
              text 9,2.7 "E"
              text 11,2.7 "F"
              text 1,0.7 "A"
              text 3,0.7 "E"
              text 5,0.7 "D"
              text 7,0.7 "C"
              text 9,0.7 "B"
              text 11,0.7 "F"
        choice:
          pick: key
          options:
            - id: bridge
              text: One has two centromeres, and one has none
              why: That needs a centromere outside the inverted segment, and this one is inside it.
            - id: dup
              text: Each has one centromere, but lacks some genes
              why: '@{key == "bridge" ? "That needs the centromere to be inside the inversion. Here it is in an end that gets duplicated or lost." : "That needs a crossover inside the inversion loop, and this one is outside it."}'
            - id: fine
              text: Each has one centromere and every gene once
              why: Inside an inversion the homologs run in opposite directions, so a crossover there joins two copies of the same end.
            - id: twice
              text: Each has two centromeres and some extra genes
              why: A crossover only exchanges material. The two chromatids have just two centromeres between them.
        steps:
          - title: Locate the inverted segment
            text: |
              The segment from B to E is reversed. @{one}
          - title: Trace each recombinant from end to end
            text: |
              @{two}
          - title: Count the centromeres and genes on each
            text: |
              @{res}
        takeaway: A crossover inside an inversion duplicates one end and deletes the other, along with any centromere in them.
      - id: both-parents-recombine
        title: Linked genes in both parents
        skill: 4
        kind: chain
        variants:
          - {u: AB/ab, v: Ab/aB, cu: 1, cv: 0, d: 20}
          - {u: Ab/aB, v: Ab/aB, cu: 0, cv: 0, d: 20}
          - {u: AB/ab, v: AB/ab, cu: 1, cv: 1, d: 10}
        let:
          gu: '(cu == 1 ? 100 - d : d) / 200'
          gv: '(cv == 1 ? 100 - d : d) / 200'
        prompt: |
          Two genes in a plant show @{d}% recombination in both eggs and pollen. An @{u} plant is pollinated by an @{v} plant, where the slash separates the two homologs. What percentage of the offspring are expected to be aa bb?
        number:
          answer: 100 * gu * gv
          unit: '%'
          slips:
            - value: '6.25'
              why: One in sixteen holds only for genes that assort independently.
            - value: 400 * gu * gv
              why: That uses the whole parental or recombinant share for ab. Each share is split between two kinds of gamete.
            - value: 100 * gu
              why: That is the share of ab eggs, as in a testcross. Here only some of the pollen is ab.
        verify: 'g(c) = (d / 50) / 4 + (1 - d / 50) * c / 2; near(answer, 100 * g(cu) * g(cv))'
        steps:
          - title: Split the gametes into their four types
            text: |
              The two recombinant types share @{d}%, so each is @{d / 2}%. The two parental types share the rest, so each is @{(100 - d) / 2}%.
          - title: Decide which type ab is in each parent
            text: |
              In the @{u} seed parent, ab is @{cu == 1 ? "parental" : "recombinant"}, with a frequency of @{gu}. In the @{v} pollen parent it is @{cv == 1 ? "parental" : "recombinant"}, with a frequency of @{gv}.
          - title: Join an egg and a sperm
            text: |
              An aa bb plant needs ab from both, and the two meioses are independent.
              $$@{gu} \times @{gv} = @{100 * gu * gv}\%$$
        takeaway: With linked genes, find the frequency of each whole gamete before you multiply.
      - id: semisterile-corn
        title: A gene near a breakpoint
        skill: 3
        kind: chain
        variants:
          - {d: 8, N: 600, look: green, fert: fully fertile, al: G, set: normal, rec: 1}
          - {d: 12, N: 500, look: green, fert: semisterile, al: G, set: translocated, rec: 0}
          - {d: 14, N: 800, look: pale, fert: semisterile, al: g, set: translocated, rec: 1}
        let:
          p: '(rec == 1 ? d : 100 - d) / 200'
        prompt: |
          A green corn plant (GG) is homozygous for a reciprocal translocation. It is crossed with a pale plant (gg) that has normal chromosomes. The gene shows @{d}% recombination with the translocation breakpoint. The semisterile F₁ is crossed back to the pale strain, and its unbalanced gametes die. Of @{N} offspring, how many should be @{look} and @{fert}?
        number:
          answer: N * p
          slips:
            - value: N / 4
              why: That lets color and fertility assort independently, but the gene is linked to the breakpoint.
            - value: N * (0.5 - p)
              why: That swaps the parental and recombinant classes. G entered the F₁ with the translocated chromosomes.
            - value: N * p / 2
              why: That halves the count for the gametes that die, but the @{N} offspring all come from the ones that lived.
        verify: 'same = (look == "green") == (fert == "semisterile"); near(100 * (same ? N - 2 * answer : 2 * answer) / N, d)'
        steps:
          - title: Link each surviving gamete to the offspring's fertility
            text: |
              A balanced gamete has both normal chromosomes or both translocated ones. With the pale strain's normal set, the former gives a fully fertile plant and the latter a semisterile heterozygote.
          - title: Treat the breakpoint as a linked marker
            text: |
              The F₁ got G with the translocated set and g with the normal set. A plant that is @{look} and @{fert} needs @{al} with the @{set} set, which is a @{rec == 1 ? "recombinant" : "parental"} gamete.
          - title: Find the size of that class
            text: |
              It is one of two equal classes that together make up @{rec == 1 ? d : 100 - d}% of the offspring.
              $$\frac{@{2 * p}}{2} \times @{N} = @{N * p}$$
        takeaway: Semisterility can be mapped like a dominant allele that sits at the translocation breakpoint.
  - id: three-point-maps
    title: Three-Point Maps
    cards:
      - title: The rarest class gives the order
        text: |
          A testcross of a triple heterozygote gives eight classes in four reciprocal pairs. The commonest pair is parental. The rarest pair comes from **double crossovers**, one on each side of the middle gene.

          Two crossovers swap only the middle gene. So compare a rare class with the parental class that is most like it: the one gene that differs lies in the middle. Here DEF/def gives DeF and dEf.
        figures:
          - alt: Two homologs read D, E, F and d, e, f. They cross once between D and E and again between E and F.
            diagram: |
              height 100
              line 0,1.5 10,1.5 blue thick
              line 0,0 10,0 orange thick
              line 2.4,1.5 3.6,0 dashed
              line 2.4,0 3.6,1.5 dashed
              line 6.4,1.5 7.6,0 dashed
              line 6.4,0 7.6,1.5 dashed
              text 1,2.1 "D"
              text 5,2.1 "E"
              text 9,2.1 "F"
              text 1,-0.6 "d"
              text 5,-0.6 "e"
              text 9,-0.6 "f"
      - title: Doubles count in both intervals
        text: |
          The length of an interval is the percentage of offspring with a crossover in it, **including** the double crossovers. Neighboring intervals add, so the two genes that are farthest apart lie at the ends.

          Suppose that 1000 offspring include 94 single crossovers in the left interval, 144 in the right, and 6 doubles. The left interval has $94 + 6 = 100$ crossovers and is 10 cM long. The right has 150 and is 15 cM, so the ends are 25 cM apart.
      - title: One crossover discourages another
        text: |
          If those two intervals were independent, the doubles would number
          $$0.10 \times 0.15 \times 1000 = 15$$
          Only 6 were seen. The **coefficient of coincidence** is observed over expected, $6/15 = 0.4$. **Interference** is the share of the expected doubles that are missing:
          $$I = 1 - 0.4 = 0.6$$
          An interference of 0 means independence, and 1 means no doubles at all.
    problems:
      - id: order-from-pairs
        title: A map from distances between pairs
        skill: 5
        variants:
          - {ab: 13, ac: 8, bd: 4, cd: 9, ce: 5, be: 10, o: [E, C, B, D], p: [3, 8, 13, 17], pd: 17, xd: 9, pe: 3, xe: 13}
          - {ab: 7, ac: 16, bd: 3, cd: 12, ce: 4, be: 5, o: [D, B, E, C], p: [4, 7, 12, 16], pd: 4, xd: 10, pe: 12, xe: 20}
        prompt: |
          Five genes lie on one chromosome, with A at one end of the group.

          | Genes | Distance (cM) |
          |---|---|
          | A and B | @{ab} |
          | A and C | @{ac} |
          | B and D | @{bd} |
          | B and E | @{be} |
          | C and D | @{cd} |
          | C and E | @{ce} |

          Put the other four in order, starting **nearest to A**.
        order:
          - text: Gene @{o[1]}
            why: Its distances from B and C both fit a position @{p[1]} cM from A.
          - text: Gene @{o[2]}
            why: The table puts it @{p[2]} cM from A.
          - text: Gene @{o[3]}
            why: It lies @{p[3]} cM from A, which is @{p[3] - p[2]} cM beyond @{o[2]}.
          - text: Gene @{o[4]}
            why: At @{p[4]} cM from A, it is the far end of the map.
        verify: abs(pd - ab) == bd and abs(pd - ac) == cd and abs(pe - ab) == be and abs(pe - ac) == ce and sort([ab, ac, pd, pe]) == p
        steps:
          - title: Place the genes that were measured from the end
            text: |
              Put A at 0. All the others lie on the same side of it, so B is at @{ab} and C is at @{ac}.
          - title: Use two distances to fix D
            text: |
              D is @{bd} cM from B, so it is at @{min(pd, xd)} or @{max(pd, xd)}. Only @{pd} is also @{cd} cM from C.
          - title: Fix E in the same way
            text: |
              E is @{ce} cM from C, so it is at @{min(pe, xe)} or @{max(pe, xe)}. Only @{pe} is also @{be} cM from B. The order is A, @{o}.
        takeaway: One distance leaves a gene two possible places, and a second distance chooses between them.
      - id: gene-in-the-middle
        title: Which gene lies between the others
        skill: 5
        variants:
          - {c: [3, 61, 342, 96, 92, 346, 57, 3], key: B, par: 'A b C and a B c', dbl: 'A B C and a b c', one: A B C, two: A b C}
          - {c: [72, 371, 4, 52, 49, 5, 377, 70], key: A, par: 'A B c and a b C', dbl: 'A b C and a B c', one: a B c, two: A B c}
          - {c: [44, 85, 2, 366, 372, 4, 81, 46], key: C, par: 'A b c and a B C', dbl: 'A b C and a B c', one: A b C, two: A b c}
        prompt: |
          A plant that is heterozygous at three linked genes is testcrossed. The table lists the alleles that its offspring received from it, in alphabetical order.

          | Alleles | Number |
          |---|---|
          | A B C | @{c[1]} |
          | A B c | @{c[2]} |
          | A b C | @{c[3]} |
          | A b c | @{c[4]} |
          | a B C | @{c[5]} |
          | a B c | @{c[6]} |
          | a b C | @{c[7]} |
          | a b c | @{c[8]} |

          Which gene is in the middle?
        choice:
          pick: key
          shuffle: false
          options:
            - id: A
              text: Gene A
              why: Swapping only that gene between the parental chromosomes, @{par}, does not give the rarest classes.
            - id: B
              text: Gene B
              why: The letters are only listed alphabetically. Swapping B between @{par} does not give the rarest classes.
            - id: C
              text: Gene C
              why: A double crossover would then change only C in @{par}, but the classes that this gives are not the rarest.
            - id: none
              text: The data cannot tell
              why: The parent's arrangement of alleles is not stated, but the two largest classes reveal it.
        verify: 'flip = answer == "A" ? 4 : answer == "B" ? 2 : answer == "C" ? 1 : 0; countOf(f(x) = c[x + 1] > 300 and c[bitXor(x, flip) + 1] < 10, 0, 7) == 2'
        steps:
          - title: Find the parent's two chromosomes
            text: |
              Most gametes have no crossover in this region, so the largest classes, @{par}, are parental.
          - title: Find the double crossovers
            text: |
              Two crossovers together are the least likely event, so they gave the smallest classes, @{dbl}.
          - title: See which gene has changed partners
            text: |
              The double crossover @{one} matches the parental @{two} except at gene @{key}. Only the middle gene is swapped by a crossover on each side.
        takeaway: The middle gene is the only one that differs between a double crossover and the nearest parental class.
      - id: end-to-end-distance
        title: The full length of a three-gene map
        skill: 5
        kind: chain
        variants:
          - {par: 710, s1: 170, s2: 110, dd: 10}
          - {par: 588, s1: 132, s2: 72, dd: 8}
          - {par: 388, s1: 37, s2: 72, dd: 3}
        let:
          N: par + s1 + s2 + dd
        prompt: |
          A triple heterozygote is testcrossed. Each row pools two reciprocal classes of its gametes. The genes are **not** necessarily listed in map order.

          | Gametes | Number |
          |---|---|
          | P Q R or p q r | @{s1} |
          | P Q r or p q R | @{s2} |
          | P q R or p Q r | @{dd} |
          | P q r or p Q R | @{par} |

          Counting every crossover that these data reveal, what is the map distance between the two **outer** genes?
        number:
          answer: 100 * (s1 + s2 + 2 * dd) / N
          unit: cM
          slips:
            - value: 100 * (s1 + s2) / N
              why: That leaves out the double crossovers. They look parental for the outer genes, but each has two crossovers between them.
            - value: 100 * (s1 + s2 + dd) / N
              why: That counts each double crossover once. It belongs in both intervals.
        run:
          python: |
            from itertools import permutations
            rows = {"PQR": @{s1}, "PQr": @{s2}, "PqR": @{dd}, "Pqr": @{par}}
            top = max(rows, key=rows.get)
            def length(o):
                return sum(n * sum((g[a] == top[a]) != (g[b] == top[b]) for a, b in zip(o, o[1:])) for g, n in rows.items())
            print(100 * min(map(length, permutations(range(3)))) / sum(rows.values()))
        steps:
          - title: Establish the order of the genes
            text: |
              The parental class P q r and the rarest class P q R differ only at R. So R is in the middle, and P and Q are the outer genes.
          - title: Measure the interval from P to R
            text: |
              The parent had P with r. P is with R in the class P Q R and in the doubles, out of @{N} offspring.
              $$\frac{@{s1} + @{dd}}{@{N}} = @{100 * (s1 + dd) / N}\%$$
          - title: Measure the interval from R to Q
            text: |
              The parent had r with q. They are parted in the class P Q r and again in the doubles.
              $$\frac{@{s2} + @{dd}}{@{N}} = @{100 * (s2 + dd) / N}\%$$
          - title: Join the two intervals
            text: |
              They lie end to end, so the outer genes are $@{100 * (s1 + dd) / N} + @{100 * (s2 + dd) / N} = @{100 * (s1 + s2 + 2 * dd) / N}$ cM apart.
        takeaway: A middle marker reveals double crossovers that a cross with only the outer genes would miss.
      - id: interference-from-counts
        title: Too few double crossovers
        skill: 6
        kind: chain
        variants:
          - {par: 708, s1: 192, s2: 92, dd: 8}
          - {par: 618, s1: 222, s2: 132, dd: 28}
          - {par: 1372, s1: 228, s2: 388, dd: 12}
        let:
          N: par + s1 + s2 + dd
          r1: (s1 + dd) / N
          r2: (s2 + dd) / N
          E: r1 * r2 * N
        prompt: |
          Three genes lie in the order A, B, C. An ABC/abc female is testcrossed, and reciprocal classes of her gametes are pooled.

          | Gametes | Number |
          |---|---|
          | A B C or a b c | @{par} |
          | A b c or a B C | @{s1} |
          | A b C or a B c | @{dd} |
          | A B c or a b C | @{s2} |

          What is the interference in this region, as a decimal?
        number:
          answer: 1 - dd / E
          decimals: 2
          slips:
            - value: dd / E
              why: That is the coefficient of coincidence, the share of the expected doubles that did occur.
            - value: 1 - dd * N / (s1 * s2)
              why: That leaves the double crossovers out of the two intervals, which makes the expected number too small.
        verify: 'T = par + s1 + s2 + dd; a = (s1 + dd) / T; b = (s2 + dd) / T; near(par / T, 1 - a - b + (1 - answer) * a * b)'
        steps:
          - title: Find the recombination frequency in each interval
            text: |
              The @{dd} gametes with only B swapped have a crossover in both intervals, so they count in each. For A to B, and then B to C:
              $$\frac{@{s1} + @{dd}}{@{N}} = @{r1}$$
              $$\frac{@{s2} + @{dd}}{@{N}} = @{r2}$$
          - title: Predict the doubles for independent crossovers
            text: |
              With no interference, the two frequencies would multiply.
              $$@{r1} \times @{r2} \times @{N} = @{round(E)}$$
          - title: Find the share that is missing
            text: |
              Only @{dd} of those @{round(E)} appeared.
              $$I = 1 - \frac{@{dd}}{@{round(E)}} = @{round(1 - dd / E, 3)}$$
        takeaway: Interference is the fraction of the expected double crossovers that fail to appear.
      - id: class-from-a-map
        title: Predicting one class from a map
        skill: 6
        kind: chain
        variants:
          - {a: 20, b: 10, I: 0.4, N: 2000, g: A b c, side: 1, span: A and B}
          - {a: 15, b: 20, I: 0.6, N: 1000, g: A B c, side: 2, span: B and C}
          - {a: 12, b: 25, I: 0.3, N: 2000, g: a B C, side: 1, span: A and B}
        let:
          r: '(side == 1 ? a : b) / 100'
          ex: a * b / 10000
          dd: round(ex * (1 - I), 6)
        prompt: |
          The map shows three genes, with 1 cM equal to 1% recombination in each interval. Interference across the region is @{I}. An ABC/abc plant is testcrossed. Of @{N} offspring, how many are expected to receive exactly the alleles **@{g}** from it?
        figures:
          - alt: Gene A is @{a} centimorgans from B, and C is @{b} centimorgans beyond B.
            diagram: |
              height 90
              line -0.5,0 10.5,0 blue thick
              point 0,0 "A" above
              point @{round(10 * a / (a + b), 2)},0 "B" above
              point 10,0 "C" above
              dim 0,0 @{round(10 * a / (a + b), 2)},0 "@{a} cM" below
              dim @{round(10 * a / (a + b), 2)},0 10,0 "@{b} cM" below
        number:
          answer: round(N * (r - dd) / 2, 4)
          slips:
            - value: N * r / 2
              why: That includes gametes with a second crossover in the other interval, which have different alleles.
            - value: N * (r - dd)
              why: That counts both reciprocal products of the crossover, and only one of them is @{g}.
            - value: N * (r - ex * I) / 2
              why: That takes @{I} as the share of the expected doubles that occur. Interference is the share that do not.
        verify: 'both = (side == 1 ? a : b) / 100 - 2 * answer / N; near(1 - both / (a / 100) / (b / 100), I)'
        steps:
          - title: Decide which crossovers make this gamete
            text: |
              From ABC/abc, the gamete @{g} needs a crossover between @{span}, and none in the other interval.
          - title: Find how often both intervals recombine
            text: |
              Interference removes @{100 * I}% of the doubles that independence would give.
              $$@{a / 100} \times @{b / 100} \times (1 - @{I}) = @{dd}$$
          - title: Keep only the single crossovers
            text: |
              The map distance between @{span} includes those doubles.
              $$@{r} - @{dd} = @{round(r - dd, 6)}$$
          - title: Take one of the two reciprocal classes
            text: |
              Half of these gametes are @{g}.
              $$\frac{@{round(r - dd, 6)}}{2} \times @{N} = @{round(N * (r - dd) / 2, 4)}$$
        takeaway: To predict classes from a map, find the double crossovers and subtract them from each interval.
