skills:
  - Track chromosomes through meiosis, including after nondisjunction
  - Explain how crossing over, independent assortment and fertilization create variation
  - Calculate offspring probabilities for crosses with one or more genes
  - Infer linked, sex-linked, codominant or organelle inheritance from crosses and pedigrees
  - Test a genetic hypothesis with chi-square
  - Identify effects of the environment on phenotype from data
lessons:
  - id: meiosis
    title: Meiosis and Variation
    cards:
      - title: One copying, two divisions
        text: |
          A diploid (2n) cell has two **homologs** of each chromosome, one from each parent. After DNA replication, each homolog consists of two sister chromatids.

          **Meiosis I** pairs the homologs and then separates them, which halves the chromosome number. **Meiosis II** separates the sisters. So a cell with 2n = 10 gives two cells with 5 two-chromatid chromosomes, and then four cells with 5 single ones.
        figures:
          - alt: A cell with 10 chromosomes and 20 chromatids divides into two cells with 5 chromosomes and 10 chromatids. Each divides again into two cells with 5 chromosomes.
            graph: |
              digraph {
                node [shape=box]; ranksep=0.25; nodesep=0.2
                a [label="10 chromosomes\n20 chromatids"]
                b [label="5 chromosomes\n10 chromatids"]; c [label="5 chromosomes\n10 chromatids"]
                node [shape=circle, label="5"]
                a -> {b c}; b -> {d e}; c -> {f g}
              }
      - title: Three shuffles
        text: |
          In **crossing over**, during prophase I, two nonsister chromatids of a homologous pair swap everything beyond the point where they cross. The other two chromatids are unchanged.

          In **independent assortment**, each pair faces the poles at random in metaphase I. With $n$ pairs, that alone gives $2^n$ kinds of gamete, so 2 pairs give $2^2 = 4$.

          **Random fertilization** then multiplies the possibilities of the two parents. All three make new combinations of alleles. Only mutation makes new alleles.
      - title: When separation fails
        text: |
          **Nondisjunction** gives gametes one chromosome too many (n + 1) or too few (n − 1).

          If it happens in **meiosis I**, all four products are abnormal. Those with the extra chromosome carry **both homologs** of that parent.

          If it happens in one cell in **meiosis II**, two products are normal. The one with the extra chromosome carries two sister copies of **the same homolog**. Fertilization of any n + 1 gamete gives a trisomy.
    problems:
      - id: meiosis-sequence
        title: Events on the way to a gamete
        skill: 1
        kind: recall
        prompt: |
          A researcher films a cell in a lily's anther as it prepares for and goes through meiosis. Put the events in order.
        order:
          - text: Each chromosome is copied
            why: DNA is replicated just once, before either division.
          - text: Nonsister chromatids swap segments
            why: Crossing over needs copied chromosomes that have paired in prophase I.
          - text: Pairs line up across the cell
            why: The crossovers hold each pair together as it moves to the middle.
          - text: Homologs move to opposite poles
            why: Each homolog goes to the pole that it faced when the pair lined up.
          - text: Sister chromatids move apart
            why: Sisters stay joined through meiosis I and part only in meiosis II.
        steps:
          - title: Begin before the divisions
            text: |
              S phase copies each chromosome, which creates the chromatids that every later event involves.
          - title: Follow the homologous pairs
            text: |
              They pair and cross over in prophase I, line up in metaphase I and separate in anaphase I.
          - title: Finish with what is still joined
            text: |
              Each chromosome still has two chromatids, and meiosis II pulls them apart.
        takeaway: Meiosis separates homologs before it separates sisters.
      - id: metaphase-two-contents
        title: Inside a cell between two divisions
        skill: 1
        variants:
          - {N: 24, d: 8}
          - {N: 40, d: 6}
          - {N: 14, d: 10}
        prompt: |
          A diploid cell in G₁ has @{N} chromosomes and @{d} pg of nuclear DNA. It goes on to meiosis. What does **one** cell contain at metaphase II?
        choice:
          show: '@{it[1]} chromosomes and @{it[2]} pg of DNA'
          right: {value: '[N / 2, d]'}
          wrong:
            - value: '[N / 2, d / 2]'
              why: That is a finished gamete. At metaphase II each chromosome still has two chromatids.
            - value: '[N, d]'
              why: That has meiosis I separate sisters, as mitosis does. It separates homologs, so the number is already halved.
            - value: '[N, 2 * d]'
              why: That is metaphase I, before the cell has divided at all.
        verify: 2 * answer[1] == N and near(answer[2], answer[1] * 2 * d / N)
        steps:
          - title: Take the cell through S phase
            text: |
              Replication doubles the DNA to @{2 * d} pg. There are still @{N} chromosomes, each with two chromatids.
          - title: Divide once
            text: |
              Meiosis I sends one homolog of each pair to each cell. That gives $@{N}/2 = @{N / 2}$ chromosomes and $@{2 * d}/2 = @{d}$ pg.
          - title: Stop before the sisters part
            text: |
              Nothing more is copied or separated by metaphase II. The cell is haploid, although it has as much DNA as it did in G₁.
        takeaway: A cell is haploid after meiosis I, even though its chromosomes are still doubled.
      - id: mixed-gametes
        title: Gametes with chromosomes from both parents
        skill: 2
        variants:
          - {N: 8}
          - {N: 6}
          - {N: 10}
        let:
          n: N / 2
        prompt: |
          Males of a fly species have 2n = @{N} and no crossing over. What percentage of a male's sperm carry at least one chromosome from his mother **and** at least one from his father?
        number:
          answer: 100 * (1 - 2 / 2^n)
          decimals: 2
          unit: '%'
          slips:
            - value: 100 * (1 - 1 / 2^n)
              why: That removes only one unmixed kind. A sperm can be all maternal or all paternal.
            - value: 100 * (1 - 2 / 2^N)
              why: That uses the diploid number as the exponent. There is one choice for each pair, and only @{n} pairs.
        verify: near(answer, 100 * sumOf(f(k) = binomialPmf(k, N / 2, 0.5), 1, N / 2 - 1))
        steps:
          - title: Count the equally likely kinds of sperm
            text: |
              Each of the @{n} pairs independently gives either its maternal or its paternal homolog, so there are $2^@{n} = @{2^n}$ kinds.
          - title: Count the kinds that are not mixed
            text: |
              Just two are unmixed: all from his mother, or all from his father.
          - title: Find the share that remains
            text: |
              Every other kind has some of each.
              $$\frac{@{2^n} - 2}{@{2^n}} = @{100 * (1 - 2 / 2^n)}\%$$
        takeaway: Independent assortment alone makes most gametes a new mixture of the two parents' chromosomes.
      - id: one-crossover
        title: The products of one crossover
        skill: 2
        variants:
          - {pos: 3.75, span: A and B, rec: 'Abd, aBD', alt: 'ABd, abD', beyond: genes B and D, kept: gene A}
          - {pos: 6.25, span: B and D, rec: 'ABd, abD', alt: 'Abd, aBD', beyond: gene D, kept: genes A and B}
        prompt: |
          The figure shows a pair of replicated homologs in prophase I. A single crossover occurs at the ×, between genes @{span}. Which four chromosomes does this meiosis produce?
        figures:
          - alt: Two sister chromatids carry alleles A, B and D in that order from the centromere. The two of the homolog carry a, b and d. A cross joins the two inner chromatids between genes @{span}.
            diagram: |
              height 140
              line 0,2.6 1,2.2 1.8,2.6 8.5,2.6 blue thick
              line 0,1.8 1,2.2 1.8,1.8 8.5,1.8 blue thick
              line 0,0.8 1,0.4 1.8,0.8 8.5,0.8 orange thick
              line 0,0 1,0.4 1.8,0 8.5,0 orange thick
              point 1,2.2
              point 1,0.4
              line @{pos - 0.35},0.9 @{pos + 0.35},1.7
              line @{pos - 0.35},1.7 @{pos + 0.35},0.9
              text 2.5,2.2 "A"
              text 5,2.2 "B"
              text 7.5,2.2 "D"
              text 2.5,0.4 "a"
              text 5,0.4 "b"
              text 7.5,0.4 "d"
        choice:
          right: ABD, @{rec}, abd
          wrong:
            - text: ABD, @{alt}, abd
              why: That places the crossover in the other interval. Only what lies beyond the × is exchanged.
            - text: ABD, AbD, aBd, abd
              why: Swapping the middle gene alone would take two crossovers, one on each side of it.
            - text: '@{rec}, @{rec}'
              why: That changes all four chromatids. A single crossover involves only two of them.
        steps:
          - title: Set aside the chromatids that take no part
            text: |
              The two outer chromatids are untouched. They remain ABD and abd.
          - title: Exchange the ends of the inner two
            text: |
              Each keeps its own version of @{kept} and takes the other's version of @{beyond}. That gives @{rec}.
          - title: Share the chromatids among the cells
            text: |
              The two divisions put one chromatid in each cell, so two cells are parental and two are recombinant.
        takeaway: One crossover gives two recombinant chromatids and leaves two parental ones.
      - id: one-meiosis-four-spores
        title: Four spores from a single cell
        skill: 2
        kind: chain
        prompt: |
          A diploid yeast has the genotype AaBb, and the two genes are on different chromosomes. The four spores from **one** meiosis are separated and found to be AB, Ab, aB and ab. What must have happened in that meiosis?
        choice:
          right: A crossover between one of the genes and its centromere
          wrong:
            - text: Independent assortment of the two pairs, with no crossover
              why: That gives four kinds among many meioses. In one cell the pairs line up just one way, giving two kinds.
            - text: A crossover between the sister chromatids of one homolog
              why: Sisters start out identical, so swapping their segments changes nothing.
            - text: Nondisjunction of one of the two pairs during meiosis I
              why: Two spores would then have both alleles of a gene and two would have neither. Each has exactly one.
        steps:
          - title: Run one meiosis without crossing over
            text: |
              The pairs line up in one way. Suppose that A and B go to one pole, and a and b to the other.
          - title: See what the next division can add
            text: |
              Meiosis II only separates sisters. If they are identical, the spores are AB, AB, ab and ab. The other lineup also gives only two kinds.
          - title: Explain four kinds
            text: |
              The two sisters of some chromosome must have carried different alleles. That happens when one has swapped a segment with the homolog, at a point between the centromere and the gene.
        takeaway: Without crossing over, a single meiosis yields only two kinds of cell.
      - id: trisomy-origin
        title: Tracing an extra chromosome
        skill: 1
        kind: chain
        variants:
          - {kid: 'P, Q, S', key: m1, two: P and Q, one: S, who: mother}
          - {kid: 'Q, R, R', key: f2, two: two copies of R, one: Q, who: father}
          - {kid: 'P, P, R', key: m2, two: two copies of P, one: R, who: mother}
          - {kid: 'P, R, S', key: f1, two: R and S, one: P, who: father}
        prompt: |
          A child has three copies of chromosome 21. A DNA marker on this chromosome lies so near the centromere that crossing over does not separate them. The table shows the family's versions of the marker.

          | Person | Versions |
          |---|---|
          | Mother | P, Q |
          | Father | R, S |
          | Child | @{kid} |

          The error occurred as a gamete formed. What failed to separate?
        choice:
          pick: key
          options:
            - id: m1
              text: Homologs, in the mother's meiosis I
              why: That egg would carry both of her homologs, so the child would have P and Q.
            - id: m2
              text: Sisters, in the mother's meiosis II
              why: That egg would carry two identical copies, so the child would have P twice or Q twice.
            - id: f1
              text: Homologs, in the father's meiosis I
              why: That sperm would carry both of his homologs, so the child would have R and S.
            - id: f2
              text: Sisters, in the father's meiosis II
              why: That sperm would carry two identical copies, so the child would have R twice or S twice.
        steps:
          - title: Assign each copy to a parent
            text: |
              One parent gave a normal gamete with @{one}. The @{who} gave @{two}, so the error was in the @{who}.
          - title: Compare the two copies from that parent
            text: |
              They are @{key == "m1" or key == "f1" ? "different, so they are the two homologs" : "identical, so they began as the sister chromatids of one homolog"}.
          - title: Recall when those normally part
            text: |
              @{key == "m1" or key == "f1" ? "Homologs separate in meiosis I" : "Sister chromatids separate in meiosis II"}, so that is the division that failed.
        takeaway: Two different copies from one parent point to meiosis I, and two identical copies to meiosis II.
  - id: crosses-and-pedigrees
    title: Crosses and Pedigrees
    cards:
      - title: One gene at a time
        text: |
          A heterozygote passes on each allele half the time. So Aa × Aa gives 1 AA : 2 Aa : 1 aa, and Aa × aa gives half Aa and half aa. With **codominance** or incomplete dominance, the heterozygote has a phenotype of its own.

          For unlinked genes, solve each gene separately. **Multiply** for "this and that", and **add** for outcomes that exclude each other. From AaBb × AaBb, the chance of aabb is
          $$\tfrac14 \times \tfrac14 = \tfrac{1}{16}$$
          If you already know something about an individual, cross out the impossible outcomes before you count.
      - title: Genes that follow one parent
        text: |
          A human son gets his only X from his mother, so one recessive X-linked allele shows in him. A father gives his X to every daughter and to no son. In birds it is the other way around: males are ZZ and females ZW.

          Mitochondria come from the egg, so their genes pass from a mother to all her children.

          In a pedigree, squares are males, circles are females and solid symbols are affected. The trait below must be recessive, and it cannot be X-linked, because the daughter's father is unaffected.
        figures:
          - alt: Two unaffected parents have an unaffected son and an affected daughter.
            graph: |
              graph {
                layout=neato; node [label="", shape=square, width=0.3]
                f [pos="0,0.8!"]; m [pos="1,0.8!", shape=circle]
                s [pos="0,0!"]; g [pos="1,0!", shape=circle, style=filled]
                node [shape=point, width=0]
                a [pos="0.5,0.8!"]; b [pos="0.5,0.4!"]; c [pos="0,0.4!"]; d [pos="1,0.4!"]
                f -- a -- m; a -- b; s -- c -- b -- d -- g
              }
      - title: Linked genes travel together
        text: |
          In a **testcross** to a fully recessive partner, each offspring reveals one gamete of the other parent. Two unlinked genes give four equal classes.

          Genes close together on a chromosome give two large **parental** classes and two small **recombinant** ones, made by crossing over. The percentage of recombinants is the distance in **map units**. With classes of 46, 44, 6 and 4,
          $$\frac{6 + 4}{100} = 10\%$$
          so the genes are 10 map units apart.
    problems:
      - id: roan-and-horns
        title: Coat and horns in cattle
        skill: 3
        variants:
          - {cow: 'roan cow that is heterozygous hornless', calf: roan and hornless, cr: 0.5, cp: 0.5, nr: 1, hl: 1, coat: 1/2, horn: 3/4, c1: 'RW × RW gives 1 red : 2 roan : 1 white', c2: 'Hh × Hh gives 3 hornless : 1 horned'}
          - {cow: 'roan cow with horns', calf: white and horned, cr: 0.5, cp: 0, nr: 0, hl: 0, coat: 1/4, horn: 1/2, c1: 'RW × RW gives 1 red : 2 roan : 1 white', c2: 'Hh × hh gives 1 hornless : 1 horned'}
          - {cow: 'white cow with horns', calf: roan and hornless, cr: 0, cp: 0, nr: 1, hl: 1, coat: 1/2, horn: 1/2, c1: 'RW × WW gives 1 roan : 1 white', c2: 'Hh × hh gives 1 hornless : 1 horned'}
        prompt: |
          In cattle, the alleles for red (R) and white (W) hair are codominant, and heterozygotes are roan. At an unlinked gene, hornless (H) is dominant to horned (h). A roan bull that is heterozygous hornless is mated to a @{cow}. What is the probability that a calf is @{calf}? Give a decimal.
        number:
          answer: coat * horn
          slips:
            - value: coat + horn
              why: That adds the two chances. The calf must have both traits, so they multiply.
            - value: horn
              why: That is the chance for the horn trait alone. The coat must come out right too.
        verify: 'near(answer, sumOf(f(k) = (mod(k, 2) + mod(floor(k / 2), 2) * 2 * cr == nr and ((mod(floor(k / 4), 2) + floor(k / 8) * 2 * cp > 0) == (hl == 1))) ? 1 : 0, 0, 15) / 16)'
        steps:
          - title: Solve the coat gene alone
            text: |
              With codominance, each genotype looks different. @{c1}, so the wanted coat has a chance of $@{frac(coat)}$.
          - title: Solve the horn gene alone
            text: |
              Only hh calves have horns. @{c2}, so the wanted trait has a chance of $@{frac(horn)}$.
          - title: Combine the two genes
            text: |
              Unlinked genes assort independently.
              $$@{frac(coat)} \times @{frac(horn)} = @{coat * horn}$$
        takeaway: Split a cross into single genes, then multiply their probabilities.
      - id: exactly-one-recessive
        title: Three genes in one cross
        skill: 3
        kind: chain
        variants:
          - {mate: AaBbDd, a: 1/4, b: 1/4, d: 1/4}
          - {mate: AaBbdd, a: 1/4, b: 1/4, d: 1/2}
          - {mate: Aabbdd, a: 1/4, b: 1/2, d: 1/2}
        let:
          t1: a * (1 - b) * (1 - d)
          t2: (1 - a) * b * (1 - d)
          t3: (1 - a) * (1 - b) * d
          none: (1 - a) * (1 - b) * (1 - d)
        prompt: |
          Three unlinked genes in a pea plant each control a different trait, with complete dominance. In the cross AaBbDd × @{mate}, what fraction of the offspring should show the recessive phenotype for **exactly one** of the three traits?
        choice:
          show: '@{frac(it)}'
          right: {value: t1 + t2 + t3}
          wrong:
            - value: t3
              why: That counts only the offspring whose one recessive trait is dd. It could instead be aa or bb.
            - value: 1 - none
              why: That is at least one recessive trait, which includes offspring with two or three.
            - value: a * b * d
              why: That multiplies the three recessive chances, which gives offspring recessive for every trait.
        verify: 'w(x, p) = x == 1 ? p : 1 - p; near(answer, sumOf(f(k) = (mod(k, 2) + mod(floor(k / 2), 2) + floor(k / 4) == 1) ? w(mod(k, 2), a) * w(mod(floor(k / 2), 2), b) * w(floor(k / 4), d) : 0, 0, 7))'
        steps:
          - title: Find the recessive chance for each gene
            text: |
              Two heterozygotes give $\frac14$, and a heterozygote with a recessive homozygote gives $\frac12$. Here aa, bb and dd have chances of $@{frac(a)}$, $@{frac(b)}$ and $@{frac(d)}$.
          - title: Work out each way of having just one
            text: |
              One trait is recessive and the other two are dominant. For aa, bb and dd in turn:
              $$@{frac(a)} \times @{frac(1 - b)} \times @{frac(1 - d)} = @{frac(t1)}$$
              $$@{frac(1 - a)} \times @{frac(b)} \times @{frac(1 - d)} = @{frac(t2)}$$
              $$@{frac(1 - a)} \times @{frac(1 - b)} \times @{frac(d)} = @{frac(t3)}$$
          - title: Add the alternatives
            text: |
              No offspring belongs to two of these groups.
              $$@{frac(t1)} + @{frac(t2)} + @{frac(t3)} = @{frac(t1 + t2 + t3)}$$
        takeaway: Multiply within one outcome, and add across the different outcomes that qualify.
      - id: maternal-pedigree
        title: A muscle disorder in three generations
        skill: 4
        prompt: |
          The pedigree shows a rare muscle disorder (solid symbols). People who married into the family have no allele for it. Taking the most likely mode of inheritance, what is predicted for the children of P and of Q, each with an unrelated, unaffected partner?
        figures:
          - alt: An affected woman and an unaffected man have two daughters and two sons, all affected. One daughter and her unaffected partner have three children, all affected, including a man P and a woman Q. One son and his unaffected partner have two daughters and a son, none affected.
            graph: |
              graph {
                layout=neato; node [label="", shape=square, width=0.26]
                f [pos="1.25,1.5!"]; h [pos="0.1,0.75!"]; u2 [pos="2.65,0!"]
                node [style=filled]
                s1 [pos="1.27,0.75!"]; s2 [pos="2.35,0.75!"]; k1 [pos="-0.05,0!"]; k2 [pos="0.4,0!"]
                node [shape=circle]
                m [pos="1.85,1.5!"]; d1 [pos="0.7,0.75!"]; d2 [pos="1.83,0.75!"]; k3 [pos="0.85,0!"]
                node [style=solid]
                w [pos="2.95,0.75!"]; u1 [pos="2.2,0!"]; u3 [pos="3.1,0!"]
                node [shape=plain]
                lp [label="P", pos="-0.05,-0.3!"]; lq [label="Q", pos="0.85,-0.3!"]
                node [shape=point, width=0]
                a [pos="1.55,1.5!"]; b [pos="1.55,1.1!"]; b1 [pos="0.7,1.1!"]; b2 [pos="1.27,1.1!"]; b3 [pos="1.83,1.1!"]; b4 [pos="2.35,1.1!"]
                c [pos="0.4,0.75!"]; c1 [pos="-0.05,0.35!"]; c2 [pos="0.4,0.35!"]; c3 [pos="0.85,0.35!"]
                e [pos="2.65,0.75!"]; e1 [pos="2.2,0.35!"]; e2 [pos="2.65,0.35!"]; e3 [pos="3.1,0.35!"]
                f -- a -- m; a -- b; d1 -- b1 -- b2 -- b -- b3 -- b4 -- s2; b2 -- s1; b3 -- d2
                h -- c -- d1; c -- c2 -- k2; k1 -- c1 -- c2 -- c3 -- k3
                s2 -- e -- w; e -- e2 -- u2; u1 -- e1 -- e2 -- e3 -- u3
              }
        choice:
          right: None of P's and all of Q's are affected
          wrong:
            - text: Half of P's and half of Q's are affected
              why: That is autosomal dominance, which would rarely give 7 of 7 from mothers and 0 of 3 from a father.
            - text: P's daughters and half of Q's children are affected
              why: That is X-linked dominance, but the affected father in the pedigree has two unaffected daughters.
            - text: None of P's children and only Q's sons are affected
              why: That is X-linked recessive inheritance, but affected daughters here have unaffected fathers.
        steps:
          - title: Sort the children by which parent is affected
            text: |
              The two affected mothers have 7 children, all affected. The affected father has 3, none affected.
          - title: Try genes in the nucleus
            text: |
              A recessive allele would need one from each partner to affect daughters. An X-linked dominant one would reach all of the father's daughters. An autosomal dominant one would give this exact result only 1 time in $2^{10} = 1024$.
          - title: Use the pattern that fits
            text: |
              Mitochondria pass only through the egg. Q, a woman, will give hers to every child, and P, a man, to none.
        takeaway: A trait that passes from mothers to all their children, and never from fathers, is probably mitochondrial.
      - id: carrier-risk
        title: Risk for a future child
        skill: 3
        kind: chain
        variants:
          - {partner: 'is known to be a carrier', c: 1, why2: 'She is a known carrier, so her chance is 1.'}
          - {partner: 'has unaffected parents and an affected brother', c: 2/3, why2: 'Her parents must both be carriers too, and she is unaffected, so her chance is also 2 in 3.'}
          - {partner: 'comes from a population in which 1 in 20 unaffected people is a carrier', c: 1/20, why2: 'With no family history to go on, her chance is that of her population, 1 in 20.'}
        prompt: |
          The pedigree shows a disorder (solid symbols) caused by one gene. Man P's partner does not have it. She @{partner}. Assuming no new mutations, what is the probability that their first child will have the disorder?
        figures:
          - alt: Two unaffected parents have an affected daughter, an unaffected daughter and an unaffected son, P.
            graph: |
              graph {
                layout=neato; node [label="", shape=square, width=0.3]
                f [pos="0.4,0.8!"]; m [pos="1.2,0.8!", shape=circle]
                g [pos="0,0!", shape=circle, style=filled]; h [pos="0.8,0!", shape=circle]; s [pos="1.6,0!"]
                l [shape=plain, label="P", pos="1.92,0!"]
                node [shape=point, width=0]
                a [pos="0.8,0.8!"]; b [pos="0.8,0.4!"]; c [pos="0,0.4!"]; d [pos="1.6,0.4!"]
                f -- a -- m; a -- b -- h; g -- c -- b -- d -- s
              }
        choice:
          show: '@{frac(it)}'
          right: {value: 2 / 3 * c / 4}
          wrong:
            - value: c / 8
              why: That gives P a 1 in 2 chance of being a carrier. He is known to be unaffected, which removes one of the four outcomes.
            - value: c / 4
              why: That assumes that P is certainly a carrier. He could have two normal alleles.
            - value: 2 / 3 * c
              why: That is the chance that both are carriers. Even then, only a quarter of their children are affected.
        verify: near(answer, mean([0, 0.5, 0.5]) * (c * 0.5))
        steps:
          - title: Work out how the disorder is inherited
            text: |
              Unaffected parents have an affected child, so it is recessive. She is a daughter with an unaffected father, so it is autosomal. Both parents are Aa.
          - title: Find the chance that each partner is a carrier
            text: |
              P is not aa, which leaves 1 AA : 2 Aa, so his chance is 2 in 3. Now consider his partner. @{why2}
          - title: Require both to be carriers and both to pass it on
            text: |
              Two carriers have an affected child a quarter of the time.
              $$\frac23 \times @{frac(c)} \times \frac14 = @{frac(c / 6)}$$
        takeaway: The unaffected child of two carriers has a 2 in 3 chance of being a carrier.
      - id: sexing-chicks
        title: Telling chicks apart by color
        skill: 4
        kind: chain
        prompt: |
          In chickens, males are ZZ and females are ZW. A gene found only on the Z chromosome sets the color of a chick's down, and silver is dominant to gold. A breeder wants every male chick to be one color and every female chick the other. Which cross will do this?
        choice:
          right: A gold male and a silver female
          wrong:
            - text: A homozygous silver male and a gold female
              why: That would work in an XY species. Here every chick gets a silver Z from its father, so all are silver.
            - text: A heterozygous male and a gold female
              why: The father's Z decides the color of every chick, so half of each sex are silver.
            - text: A heterozygous male and a silver female
              why: All the males are silver, but so are half of the females.
        steps:
          - title: Trace where each sex gets its Z
            text: |
              A female gets W from her mother, so her only Z is from her father. A male gets one Z from each parent.
          - title: Find what only the males receive
            text: |
              Only sons get the mother's Z. For it to make them look different, it must carry the dominant allele, so the mother is silver.
          - title: Choose the father
            text: |
              All daughters must then be gold, so both of his Z chromosomes carry gold. The sons are heterozygous and silver.
        takeaway: The sex with two different sex chromosomes gets its X or Z from the parent of the opposite sex.
      - id: linked-testcross
        title: Predicting a testcross from a map
        skill: 4
        kind: chain
        variants:
          - {mu: 16, N: 1000}
          - {mu: 24, N: 800}
          - {mu: 12, N: 1500}
        prompt: |
          In a beetle, black body (B) is dominant to tan (b), and long antennae (L) to short (l). The two autosomal genes are @{mu} map units apart. A true-breeding **black, short** beetle is crossed with a true-breeding **tan, long** one. Their daughters are then mated to tan, short males. Of @{commas(N)} offspring, how many are expected to be tan with short antennae?
        choice:
          show: '@{it}'
          right: {value: N * mu / 200}
          wrong:
            - value: N * mu / 100
              why: That counts all the recombinants. Half of them are black with long antennae.
            - value: N * (100 - mu) / 200
              why: That treats bl as a parental combination, but the daughters got b from one parent and l from the other.
            - value: N / 4
              why: That assumes independent assortment, but the genes are linked.
        verify: near(100 * answer / (N / 2), mu)
        steps:
          - title: Write out the daughters' two chromosomes
            text: |
              The parents are BBll and bbLL. So each daughter has one chromosome with B and l, and one with b and L.
          - title: Decide which gamete is needed
            text: |
              The males give only bl. A tan, short beetle needs bl from its mother too, and she can make that only by crossing over.
          - title: Turn the map distance into a count
            text: |
              Recombinants are @{mu}% of her gametes, split equally between BL and bl.
              $$\frac{@{mu / 100}}{2} \times @{N} = @{N * mu / 200}$$
        takeaway: Which classes are recombinant depends on how the alleles came in, not on which are dominant.
      - id: three-gene-map
        title: Mapping from testcross counts
        skill: 4
        kind: chain
        variants:
          - {jk: 36, jl: 55, kl: 70, key: L}
          - {jk: 24, jl: 85, kl: 50, key: K}
          - {jk: 18, jl: 30, kl: 150, key: J}
        let:
          a: jk / 2
          b: jl / 5
          c: kl / 10
        prompt: |
          Female flies heterozygous for two of the genes J, K and L are testcrossed.

          | Genes | Parental offspring | Recombinant offspring |
          |---|---|---|
          | J, K | @{200 - jk} | @{jk} |
          | J, L | @{500 - jl} | @{jl} |
          | K, L | @{1000 - kl} | @{kl} |

          Which arrangement of the genes do the data support?
        choice:
          pick: key
          options:
            - id: J
              text: J lies between K and L
              why: K and L would then recombine most often. As a share of their 1000 offspring, they do so only @{c}% of the time.
            - id: K
              text: K lies between J and L
              why: J and L would then recombine most often, but their @{b}% is not the highest frequency.
            - id: L
              text: L lies between J and K
              why: J and K would then recombine most often, but their @{a}% is not the highest frequency.
            - id: free
              text: One gene is on another chromosome
              why: An unlinked gene would give about 50% recombinants with each of the others.
        verify: 'x = jk / 200; y = jl / 500; z = kl / 1000; answer == "J" ? near(x + y, z) : answer == "K" ? near(x + z, y) : answer == "L" ? near(y + z, x) : false'
        steps:
          - title: Turn each count into a frequency
            text: |
              The crosses differ in size, so divide the recombinants by all the offspring of that cross.
              $$\begin{aligned} r_{JK} &= @{jk}/200 = @{a}\% \\ r_{JL} &= @{jl}/500 = @{b}\% \\ r_{KL} &= @{kl}/1000 = @{c}\% \end{aligned}$$
          - title: Find the two outer genes
            text: |
              All are far below 50%, so the three genes are linked. The pair with @{max(a, b, c)}% is farthest apart, which leaves @{key} in the middle.
          - title: Check that the distances add up
            text: |
              The two shorter intervals should span the longest, and $@{min(a, b, c)} + @{median(a, b, c)} = @{max(a, b, c)}$ map units.
        takeaway: The two genes that recombine most often lie at the ends of the map.
  - id: testing-and-environment
    title: Chi-Square and the Environment
    cards:
      - title: Measuring a misfit
        text: |
          A **null hypothesis** predicts a ratio and says that any departure from it is chance. Turn the ratio into expected counts $e$, and compare them with the observed counts $o$. Always use counts, never percentages.
          $$\chi^2 = \sum \frac{(o - e)^2}{e}$$
          Suppose that 50 offspring should split 1 : 1, but you count 30 and 20.
          $$\chi^2 = \frac{5^2}{25} + \frac{(-5)^2}{25} = 2$$
      - title: Making the decision
        text: |
          The **degrees of freedom** (df) are one fewer than the number of classes. Compare $\chi^2$ with the critical value for $p = 0.05$.

          | df | Critical value |
          |---|---|
          | 1 | 3.84 |
          | 2 | 5.99 |
          | 3 | 7.81 |

          If $\chi^2$ is larger, **reject** the null hypothesis: chance alone would seldom miss by so much. Otherwise **fail to reject** it. That does not prove it, since other ratios may fit too. A value of 2 with two classes is below 3.84, so 30 and 20 are consistent with 1 : 1.
      - title: One genotype, several phenotypes
        text: |
          Temperature, diet, light or the scent of a predator can change which genes are expressed, or how well their products work. This **phenotypic plasticity** leaves the DNA sequence unchanged.

          To separate the causes of a difference, hold one of them fixed. If clones differ between two environments, the environment is responsible. If two strains differ when raised side by side in a **common garden**, the difference is inherited. Often both are true.
    problems:
      - id: cool-fur
        title: Dark fur on a pale rabbit
        skill: 6
        prompt: |
          Rabbits of one true-breeding strain are white, with black ears and feet. Skin from the ears and from the back has equal amounts of a pigment-making enzyme. Enzyme from either place makes pigment in a test tube at 27 °C but not at 37 °C. A patch on a rabbit's back is shaved and kept cool while the fur regrows. What is predicted?
        choice:
          right: Black fur, because the enzyme there takes on a working shape
          wrong:
            - text: Black fur, because the enzyme's gene there is switched on
              why: The back already has as much enzyme as the ears, so its gene was never off.
            - text: Black fur, because cold mutates the enzyme's gene there
              why: Enzyme from the back works when cooled in a test tube, with no gene present to mutate.
            - text: White fur, because cells there lack the allele for pigment
              why: All the rabbit's skin cells have the same alleles, and enzyme from the back can make pigment.
        steps:
          - title: Check whether the two regions differ in expression
            text: |
              Both make the same amount of the same enzyme, so neither genotype nor transcription explains the pattern.
          - title: Find what controls the enzyme
            text: |
              It works at 27 °C and not at 37 °C, so its shape is sensitive to heat. Ears and feet are the coolest parts of the body.
          - title: Apply that to the cooled patch
            text: |
              The enzyme already in the back's skin becomes active, and the new fur grows in black.
        takeaway: The environment can change a phenotype by acting directly on a gene's product.
      - id: monohybrid-chi-square
        title: Chi-square for flower color
        skill: 5
        variants:
          - {r: 38, p: 110, w: 52}
          - {r: 48, p: 82, w: 30}
          - {r: 21, p: 63, w: 36}
        let:
          N: r + p + w
          q: N / 4
          t1: (r - q)^2 / q
          t2: (p - 2 * q)^2 / (2 * q)
          t3: (w - q)^2 / q
        prompt: |
          Two pink-flowered plants are crossed. The offspring are @{r} red, @{p} pink and @{w} white. Using $\chi^2 = \sum (o - e)^2/e$, calculate chi-square for the hypothesis that color is set by one gene with incomplete dominance.
        number:
          answer: t1 + t2 + t3
          decimals: 2
          slips:
            - value: (r - q)^2 / r + (p - 2 * q)^2 / p + (w - q)^2 / w
              why: That divides each squared difference by the observed count instead of the expected one.
            - value: ((r - N / 3)^2 + (p - N / 3)^2 + (w - N / 3)^2) / (N / 3)
              why: That expects three equal classes. Two heterozygotes give twice as many pink as red or white.
        verify: n = r + p + w; near(answer, (4 * r^2 + 2 * p^2 + 4 * w^2) / n - n)
        steps:
          - title: Turn the hypothesis into expected counts
            text: |
              Pink plants are heterozygous, so the ratio should be 1 : 2 : 1. Of @{N} offspring, that is @{q} red, @{2 * q} pink and @{q} white.
          - title: Find each class's contribution
            text: |
              Square each difference and divide by the expected count.
              $$\begin{aligned} (@{r} - @{q})^2/@{q} &= @{fix(t1, 2)} \\ (@{p} - @{2 * q})^2/@{2 * q} &= @{fix(t2, 2)} \\ (@{w} - @{q})^2/@{q} &= @{fix(t3, 2)} \end{aligned}$$
          - title: Add the contributions
            text: |
              The total measures the misfit of all three classes together.
              $$@{fix(t1, 2)} + @{fix(t2, 2)} + @{fix(t3, 2)} = @{fix(t1 + t2 + t3, 2)}$$
        takeaway: Expected counts come from the hypothesis and the total, and they go in every denominator.
      - id: turtle-nests
        title: Ruling out another explanation
        skill: 6
        kind: chain
        prompt: |
          Turtle eggs are assigned at random to two incubators, 100 to each.

          | Kept at | Males | Females | Died in egg |
          |---|---|---|---|
          | 26 °C | 88 | 4 | 8 |
          | 31 °C | 2 | 86 | 12 |

          A critic argues that sex is fixed 1 : 1 at fertilization, and that each temperature simply kills embryos of one sex. Which observation best refutes this?
        choice:
          right: Far more than half of each group's eggs hatched as one sex
          wrong:
            - text: Nearly all of each group's hatchlings were of the same sex
              why: The critic predicts that too. If one sex died, the survivors would nearly all be of the other.
            - text: The number of deaths was similar at the two temperatures
              why: The critic predicts similar deaths as well, about 50 in each. It is their small number that matters.
            - text: A few turtles of the rarer sex hatched at each temperature
              why: The critic could say that these were the few embryos of that sex that survived.
        steps:
          - title: Work out what the critic's idea predicts
            text: |
              Each incubator would start with about 50 of each sex. Deaths could remove one sex, but could never raise the other much above 50.
          - title: Compare that with the counts
            text: |
              There are 88 males at 26 °C and 86 females at 31 °C. Even if every dead embryo at 26 °C were female, there would have been only $4 + 8 = 12$ females.
          - title: Draw the conclusion
            text: |
              Selective death cannot produce these numbers. The eggs were assigned at random, so temperature must steer which sex develops.
        takeaway: To refute a rival explanation, find a result that it could not produce.
      - id: sample-size-and-chi
        title: The same percentages in two samples
        skill: 5
        kind: chain
        variants:
          - {f: 70, n1: 100, n2: 400, key: big}
          - {f: 72, n1: 100, n2: 500, key: none}
          - {f: 65, n1: 100, n2: 300, key: both}
        let:
          x1: (f - 75)^2 / 75 + (f - 75)^2 / 25
          k: n2 / n1
        prompt: |
          A corn cross is predicted to give 3 purple kernels for each yellow one. One student counts @{n1} kernels and another counts @{n2}. Each finds exactly @{f}% purple. They use $\chi^2 = \sum (o - e)^2/e$, with critical values of 3.84 for 1 degree of freedom and 5.99 for 2. Who should reject the prediction?
        choice:
          pick: key
          options:
            - id: big
              text: Only the student with the larger sample
              why: '@{key == "none" ? "The larger sample does give a larger value, but it is still under 3.84." : "Two classes give 1 degree of freedom, and even the smaller sample exceeds 3.84."}'
            - id: small
              text: Only the student with the smaller sample
              why: The same percentage gap is easier to get by chance in a small sample, so its chi-square is the lower one.
            - id: both
              text: Both of the students
              why: A gap from 75% is not enough by itself. The smaller sample gives only @{fix(x1, 2)}, which is under 3.84.
            - id: none
              text: Neither of the students
              why: The test uses counts, and two classes give 1 degree of freedom. The larger sample's counts give @{fix(k * x1, 2)}, which exceeds 3.84.
        verify: 'z(n) = abs(f / 100 - 0.75) / sqrt(0.75 * 0.25 / n) > 1.96; answer == (z(n1) ? (z(n2) ? "both" : "small") : (z(n2) ? "big" : "none"))'
        steps:
          - title: Test the smaller sample
            text: |
              The counts are @{f} and @{100 - f}, against an expected 75 and 25.
              $$\chi^2 = \frac{@{75 - f}^2}{75} + \frac{@{75 - f}^2}{25} = @{fix(x1, 2)}$$
          - title: Test the larger sample
            text: |
              The counts are @{k * f} and @{k * (100 - f)}, against @{75 * k} and @{25 * k}.
              $$\chi^2 = \frac{@{k * (75 - f)}^2}{@{75 * k}} + \frac{@{k * (75 - f)}^2}{@{25 * k}} = @{fix(k * x1, 2)}$$
          - title: Compare each with the critical value
            text: |
              Two classes give 1 degree of freedom, so the limit is 3.84. @{key == "big" ? "Only the larger sample exceeds it" : key == "none" ? "Neither sample exceeds it" : "Both samples exceed it"}.
        takeaway: For a fixed percentage gap, chi-square grows in proportion to the sample size.
      - id: two-gardens
        title: Clones in two gardens
        skill: 6
        kind: chain
        variants:
          - {a1: 60, b1: 30, a2: 32, b2: 29, key: gxe, env: 'P is about 28 cm shorter in the high garden, well beyond the error bars. Q does not change significantly.', gen: 'In the low garden P is about twice as tall as Q. In the high garden their error bars overlap.', res: 'Genotype and environment both matter, and how much the environment matters depends on the genotype.'}
          - {a1: 56, b1: 59, a2: 31, b2: 28, key: envo, env: 'Both clones are at least 25 cm shorter in the high garden, well beyond the error bars.', gen: 'In each garden the error bars of P and Q overlap, so no genetic difference in height has been shown.', res: 'Only the environment has a significant effect. Both clones are plastic, and to about the same degree.'}
          - {a1: 58, b1: 31, a2: 55, b2: 28, key: geno, env: 'For each clone, the error bars of the two gardens overlap, so no effect of the environment has been shown.', gen: 'In both gardens P is about 27 cm taller than Q, well beyond the error bars.', res: 'Only genotype has a significant effect on height in these two gardens.'}
        prompt: |
          Cuttings from two wildflower plants, P and Q, are grown in gardens at low and high elevation. All cuttings from one plant are genetically identical. The graph shows their heights (mean ± 2 SE). Which conclusion is best supported?
        figures:
          - alt: In the low garden, clone P averages @{a1} cm and clone Q @{b1} cm. In the high garden, P averages @{a2} cm and Q @{b2} cm. Every error bar is ± 4 cm.
            plot: |
              categories "Low" "High" title="Garden"
              y 0..70 "Height (cm)" step=10
              bars @{a1} @{a2} "Clone P" error=4,4
              bars @{b1} @{b2} "Clone Q" error=4,4
        choice:
          pick: key
          options:
            - id: gxe
              text: Height is more plastic in P than in Q
              why: Plasticity is the change between gardens, and that is about the same for the two clones.
            - id: envo
              text: Height varies with garden, but not with genotype
              why: In the low garden the clones share an environment and still differ significantly.
            - id: geno
              text: Height varies with genotype, but not with garden
              why: Identical cuttings of P differ significantly between the gardens, which only the environment can explain.
            - id: evo
              text: Clone P has evolved to be shorter at high elevation
              why: Evolution is a genetic change over generations. The cuttings of P have the same genes in both gardens.
        steps:
          - title: Hold the genotype fixed and compare gardens
            text: |
              @{env}
          - title: Hold the garden fixed and compare genotypes
            text: |
              @{gen}
          - title: Put the two comparisons together
            text: |
              @{res}
        takeaway: Compare one clone across environments to see plasticity, and different clones in one environment to see genes.
      - id: testcross-chi-square
        title: Testing for independent assortment
        skill: 5
        kind: chain
        variants:
          - {a: 62, b: 40, c: 38, d: 60}
          - {a: 60, b: 42, c: 40, d: 58}
          - {a: 52, b: 30, c: 26, d: 52}
        let:
          E: (a + b + c + d) / 4
          S: (a - E)^2 + (b - E)^2 + (c - E)^2 + (d - E)^2
          X: S / E
          rej: 'X > 7.81 ? 1 : 0'
        prompt: |
          A tomato plant heterozygous for height and stem color is crossed with a dwarf, green plant that is recessive for both.

          | Offspring | Number |
          |---|---|
          | Tall, purple | @{a} |
          | Tall, green | @{b} |
          | Dwarf, purple | @{c} |
          | Dwarf, green | @{d} |

          Use $\chi^2 = \sum (o - e)^2/e$ to test the null hypothesis of independent assortment. The critical values for 1, 2, 3 and 4 degrees of freedom are 3.84, 5.99, 7.81 and 9.49. What is the result?
        choice:
          show: '$\chi^2 = @{fix(it[1], 2)}$, so @{it[2] == 1 ? "reject it" : "fail to reject it"}'
          right: {value: '[X, rej]'}
          wrong:
            - value: '[X, 1 - rej]'
              why: The value is right. Four classes give 3 degrees of freedom, and the hypothesis is rejected only above 7.81.
            - value: '[X / 4, 0]'
              why: That divides the squared differences by the total of @{4 * E}, not by the expected @{E} in each class.
            - value: '[X / 4, 1]'
              why: That divides by the total instead of the expected count, and then rejects a value that is below the critical one.
        verify: n = a + b + c + d; x = 4 * (a^2 + b^2 + c^2 + d^2) / n - n; near(answer[1], x) and (answer[2] == 1) == (x > 7.81)
        steps:
          - title: Find what the null hypothesis predicts
            text: |
              This is a testcross, so independent assortment gives 1 : 1 : 1 : 1. Each class should have $@{4 * E}/4 = @{E}$ plants.
          - title: Sum the scaled differences
            text: |
              The classes miss by @{abs(a - E)}, @{abs(b - E)}, @{abs(c - E)} and @{abs(d - E)}, and share one expected count.
              $$\begin{aligned} \chi^2 &= \frac{@{(a - E)^2} + @{(b - E)^2} + @{(c - E)^2} + @{(d - E)^2}}{@{E}} \\ &= @{fix(X, 2)} \end{aligned}$$
          - title: Compare with the right critical value
            text: |
              Four classes give 3 degrees of freedom, so the limit is 7.81. @{rej == 1 ? "The result is above it, so reject the hypothesis. The excess of two classes suggests that the genes are linked." : "The result is below it, so fail to reject the hypothesis. Chance could account for differences of this size."}
        takeaway: Reject a genetic hypothesis only when chi-square exceeds the critical value for one fewer than the number of classes.
