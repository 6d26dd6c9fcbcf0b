skills:
  - Predict offspring when alleles blend, share or come in a series
  - Recognize epistasis in a modified dihybrid ratio
  - Sort mutations into genes with a complementation test
  - Follow an X-linked allele into sons and daughters
  - Work out a mode of inheritance from a pedigree
  - Calculate a relative's risk from a pedigree
lessons:
  - id: modified-ratios
    title: When Ratios Change
    cards:
      - title: Same genotypes, new phenotypes
        text: |
          With **incomplete dominance** a heterozygote is intermediate, and with **codominance** it shows both alleles. Either way, two heterozygotes give phenotypes in the ratio 1 : 2 : 1.

          A gene can have many alleles. For ABO blood type, A and B are codominant and O is recessive, so AO × BO can give all four types.

          A **recessive lethal** allele removes one class. If AA dies, Aa × Aa leaves 2 Aa : 1 aa among the survivors.
      - title: One gene can mask another
        text: |
          In **epistasis**, the four classes of a dihybrid F₂ are still there, but some look alike. A dash here stands for either allele.

          | Classes that look alike | Ratio |
          |---|---|
          | None | 9 : 3 : 3 : 1 |
          | aa B– and aa bb | 9 : 3 : 4 |
          | A– B– and A– bb | 12 : 3 : 1 |
          | All but A– B– | 9 : 7 |
          | All but aa bb | 15 : 1 |
      - title: Think in sixteenths
        text: |
          To recognize a ratio, divide each count by one sixteenth of the total. An F₂ of squash has 238 white, 62 yellow and 20 green fruits. One sixteenth is $320/16 = 20$, so the counts are close to 12 : 3 : 1.

          The 12 is $9 + 3$, which is every plant with a dominant allele at one of the genes. That allele blocks color, and the second gene shows only in its absence.
    problems:
      - id: mechanism-to-ratio
        title: Four ways for two genes to interact
        skill: 2
        prompt: |
          Two unlinked genes affect a pigment. Alleles A and B make working proteins, and one copy is enough. Match each mechanism to the ratio of phenotypes from AaBb × AaBb.
        match:
          - left: Any color at all needs both A and B
            right: '9 : 7'
            why: Only the 9 with both proteins have color, and the other three classes look alike.
          - left: Either A or B alone gives full color
            right: '15 : 1'
            why: Only the double recessive has neither protein.
          - left: A makes a pigment, and B darkens it
            right: '9 : 3 : 4'
            why: With aa there is nothing to darken, so two classes merge into 4 without color.
          - left: A blocks all color, and B picks the shade
            right: '12 : 3 : 1'
            why: The 12 with an A are colorless, and B shows only among the other 4.
        steps:
          - title: Write out the four underlying classes
            text: |
              Of every 16 offspring, 9 have both proteins, 3 have only A, 3 have only B and 1 has neither.
          - title: Merge classes where the genes have equal roles
            text: |
              If both are needed, $3 + 3 + 1 = 7$ lack color. If either will do, $9 + 3 + 3 = 15$ have it.
          - title: Merge classes where one gene hides the other
            text: |
              If A makes the pigment, B is hidden in the $3 + 1 = 4$ that lack A. If A blocks the pigment, B is hidden in the $9 + 3 = 12$ that have A.
        takeaway: Every epistatic ratio comes from merging some of the classes 9, 3, 3 and 1.
      - id: two-blood-groups
        title: Two blood groups in one child
        skill: 1
        variants:
          - {mom: A, gm: AO, m: [1, 0], dmn: MN, gd: MN, d: [1, 2], abo: A, t: 1, mn: MN, w: 3, kids: 'AA, AB, AO and BO', mk: 'MM, MN, MN and NN', pa: 1/2, pm: 1/2, bad: 12.5, err: 'That counts only one of the genotypes AA and AO, or only one of the two ways to get MN.'}
          - {mom: B, gm: BO, m: [2, 0], dmn: MN, gd: MN, d: [1, 2], abo: A, t: 1, mn: M, w: 1, kids: 'AB, BB, AO and BO', mk: 'MM, MN, MN and NN', pa: 1/4, pm: 1/4, bad: 18.75, err: 'That treats M as dominant. An MN child shows both antigens and is not type M.'}
          - {mom: A, gm: AO, m: [1, 0], dmn: N, gd: NN, d: [2, 2], abo: AB, t: 3, mn: N, w: 2, kids: 'AA, AB, AO and BO', mk: 'MN and NN', pa: 1/4, pm: 1/2, bad: 25, err: 'That treats the woman as AA, but her type O father gave her an O allele.'}
        prompt: |
          At the ABO gene, A and B are codominant and O is recessive. At the unlinked MN gene, M and N are codominant. A woman has blood types @{mom} and MN, and her father was type O. Her partner has types AB and @{dmn}. What is the chance that their child has types @{abo} and @{mn}?
        number:
          answer: 100 * pa * pm
          unit: '%'
          slips:
            - value: bad
              why: '@{err}'
            - value: 100 * (pa + pm)
              why: That adds the chances for the two genes. The child must have both types, so they multiply.
        verify: 'near(answer, 100 / 16 * countOf(f(x) = bitOr(m[1 + mod(x, 2)], 1 + mod(floor(x / 2), 2)) == t and bitOr(1 + mod(floor(x / 4), 2), d[1 + floor(x / 8)]) == w, 0, 15))'
        steps:
          - title: Settle the woman's ABO genotype
            text: |
              Her father was OO and could give her only O. She is type @{mom}, so she is @{gm}.
          - title: Work out each gene separately
            text: |
              @{gm} × AB gives @{kids} equally often, so type @{abo} has probability $@{frac(pa)}$.

              MN × @{gd} gives @{mk}, so type @{mn} has probability $@{frac(pm)}$.
          - title: Combine the two blood groups
            text: |
              Unlinked genes are inherited independently.
              $$@{frac(pa)} \times @{frac(pm)} = @{100 * pa * pm}\%$$
        takeaway: Codominant alleles can be read straight from the phenotype, but a recessive one must be inferred from relatives.
      - id: creeper-chicks
        title: Legs and feathers in a hatch
        skill: 1
        kind: chain
        variants:
          - {legs: short, lc: 1, col: blue, cc: 1, pl: 2/3, raw: 1/2, mend: 3/4, pc: 1/2, oc: 1/4}
          - {legs: normal, lc: 0, col: black, cc: 0, pl: 1/3, raw: 1/4, mend: 3/4, pc: 1/4, oc: 3/4}
          - {legs: short, lc: 1, col: black, cc: 0, pl: 2/3, raw: 1/2, mend: 3/4, pc: 1/4, oc: 3/4}
        prompt: |
          In chickens, one copy of the Creeper allele gives short legs, and two copies kill the embryo. At an unlinked gene, one homozygote is black, the other is nearly white, and the heterozygote is blue. Two short-legged blue birds are mated. What fraction of the chicks that **hatch** are @{col} with @{legs} legs?
        choice:
          show: '$@{frac(it)}$'
          right: {value: pl * pc}
          wrong:
            - value: raw * pc
              why: That is their share of all the fertilized eggs, a quarter of which never hatch.
            - value: mend * pc
              why: That gives @{legs} legs to three quarters of the chicks, as for an ordinary dominant trait.
            - value: pl * oc
              why: '@{cc == 1 ? "That counts only one of the two ways to inherit different color alleles." : "That treats black as dominant, but the heterozygotes are blue."}'
        verify: near(answer, binomialPmf(lc, 2, 0.5) * binomialPmf(cc, 2, 0.5) / binomialCdf(1, 2, 0.5))
        steps:
          - title: Find the leg types among the survivors
            text: |
              Living short-legged birds are heterozygous. Of four embryos, one dies, two have short legs and one is normal. So $@{frac(pl)}$ of the hatched chicks have @{legs} legs.
          - title: Find the feather colors
            text: |
              Two blue heterozygotes give 1 black : 2 blue : 1 nearly white, so $@{frac(pc)}$ are @{col}.
          - title: Combine the two genes
            text: |
              The deaths fall equally on all the colors, so the fractions still multiply.
              $$@{frac(pl)} \times @{frac(pc)} = @{frac(pl * pc)}$$
        takeaway: With a recessive lethal, take fractions out of the three quarters that survive.
      - id: testcross-after-f2
        title: From an F₂ to a testcross
        skill: 2
        kind: chain
        variants:
          - {c: 183, w: 137, key: few, fit: 'That is close to 9 : 7, so two genes are segregating.', rule: 'Color needs a dominant allele at both genes.', res: 'The testcross gives AaBb, Aabb, aaBb and aabb equally often, and only AaBb is colored.'}
          - {c: 298, w: 22, key: most, fit: 'That is close to 15 : 1, so two genes are segregating.', rule: 'A dominant allele at either gene is enough for color.', res: 'The testcross gives AaBb, Aabb, aaBb and aabb equally often, and only aabb is white.'}
          - {c: 242, w: 78, key: even, fit: 'That is close to 12 : 4, which is the 3 : 1 of a single gene.', rule: 'Color depends on a dominant allele at just one gene.', res: 'The testcross gives Aa and aa equally often, and Aa is colored.'}
        prompt: |
          A plant with colored seeds is selfed, and its offspring are @{c} colored and @{w} white. Any genes involved are unlinked. The same plant is now crossed with one that is homozygous recessive at all of them. What ratio of **colored to white** is expected?
        choice:
          pick: key
          options:
            - id: few
              text: '1 : 3'
              why: That follows if color needs two dominant alleles together, but then about 140 of the 320 selfed offspring would be white.
            - id: most
              text: '3 : 1'
              why: A testcross gives that if either of two genes is enough for color, but then only about 20 of the 320 selfed offspring would be white.
            - id: even
              text: '1 : 1'
              why: Two phenotypes need not mean one gene. A single gene would make about 80 of the 320 selfed offspring white.
            - id: same
              text: '@{key == "most" ? "15 : 1" : "9 : 7"}'
              why: Sixteenths arise when both parents make four kinds of gamete. The tester makes only one.
        verify: 'pred = answer == "few" ? 1 - 0.75^2 : answer == "most" ? 0.25^2 : answer == "even" ? 0.25 : 2; abs(pred - w / (c + w)) < 0.02'
        steps:
          - title: Express the counts in sixteenths
            text: |
              One sixteenth of the 320 offspring is 20, so the classes are $@{c}/20 = @{c / 20}$ and $@{w}/20 = @{w / 20}$. @{fit}
          - title: State the rule for color
            text: |
              @{rule} The selfed plant must be heterozygous wherever its offspring segregate.
          - title: Apply that rule to the new cross
            text: |
              The tester adds only recessive alleles. @{res}
        takeaway: Use an F₂ ratio to learn which genotypes share a phenotype, and that rule then predicts any other cross.
      - id: what-albinos-hide
        title: Breeding from albino mice
        skill: 2
        kind: chain
        variants:
          - {ask: only agouti pups, need: AA, p: 1/4, lo: 2, hi: 2, ag: 178, bl: 62, al: 80, bad: 3/4, err: 'That includes the Aa albinos, which also have black pups.'}
          - {ask: both agouti and black pups, need: Aa, p: 1/2, lo: 1, hi: 1, ag: 219, bl: 69, al: 96, bad: 2/3, err: 'That leaves out aa, as one would for agouti mice. An albino can have any genotype at this gene.'}
          - {ask: at least some agouti pups, need: AA or Aa, p: 3/4, lo: 1, hi: 2, ag: 141, bl: 51, al: 64, bad: 9/16, err: 'That is the agouti share of the F₂. Here the black mate supplies the allele for pigment, so only one gene matters.'}
        prompt: |
          Two true-breeding strains of mice give an F₁ that is all agouti (banded fur). The F₂ has @{ag} agouti, @{bl} black and @{al} albino mice. Each F₂ albino is then bred many times with a true-breeding black strain. How many of the @{al} albinos are expected to have @{ask}?
        number:
          answer: al * p
          slips:
            - value: al * bad
              why: '@{err}'
            - value: '0'
              why: An albino makes no pigment, but it can still carry and pass on the agouti allele.
        verify: near(answer / al, sumOf(f(x) = binomialPmf(x, 2, 0.5), lo, hi))
        steps:
          - title: Identify the ratio in the F₂
            text: |
              One sixteenth of the @{ag + bl + al} mice is @{(ag + bl + al) / 16}, so the counts are close to 9 : 3 : 4. Agouti is A– C–, black is aa C–, and any cc mouse is albino.
          - title: List the genotypes that albinism masks
            text: |
              The A gene segregates independently of C, so the albinos are 1 AA : 2 Aa : 1 aa.
          - title: See what the black mate reveals
            text: |
              It is aa CC, so every pup is Cc and has pigment. An AA albino has only agouti pups, an Aa albino has both kinds, and an aa albino has only black.
          - title: Count the albinos that qualify
            text: |
              They must be @{need}.
              $$@{frac(p)} \times @{al} = @{al * p}$$
        takeaway: An epistatic genotype hides the other gene's alleles, but they segregate as usual and can reappear.
  - id: genes-and-the-x
    title: Counting Genes and Following the X
    cards:
      - title: Same gene or different genes
        text: |
          Two true-breeding recessive mutants look alike. To learn whether the same gene is broken in both, cross them.

          If the genes differ, aa BB × AA bb gives Aa Bb. Each parent supplies what the other lacks, so the offspring are normal: the mutations **complement**. If the gene is the same, the offspring have no working copy and are mutant.

          Mutants that fail to complement form one group, and each group is one gene. The test works only for recessive mutations.
      - title: A son's X comes from his mother
        text: |
          In mammals and fruit flies, a father gives his X to every daughter and his Y to every son. A male has only one X, so he shows any recessive allele on it. A female needs two copies.

          Suppose that a carrier mother and a normal father have children. Half of the **sons** are affected, which is a quarter of **all** the children. No daughter is affected, but half of the daughters are carriers.
    problems:
      - id: color-vision-couples
        title: Four couples and color vision
        skill: 4
        prompt: |
          Red-green color blindness is X-linked and recessive. Match each couple to the children who are expected to be color-blind.
        match:
          - left: Affected mother, unaffected father
            right: All sons, no daughters
            why: Every son's only X is from his mother, and every daughter gets a normal X from her father.
          - left: Noncarrier mother, affected father
            right: No sons, no daughters
            why: His X goes only to daughters, who also get a normal X from their mother.
          - left: Carrier mother, affected father
            right: Half of sons, half of daughters
            why: The father supplies no normal allele to anyone, so the mother's X decides for both sexes.
          - left: Affected mother, affected father
            right: All sons, all daughters
            why: None of the three X chromosomes in this couple has a normal allele.
        steps:
          - title: Predict the sons from the mother alone
            text: |
              A son gets a Y from his father. So all the sons of an affected mother are affected, half of a carrier's, and none of a noncarrier's.
          - title: Check whether the father protects the daughters
            text: |
              An unaffected father gives each daughter a normal allele, so none is affected.
          - title: Work out the daughters of affected fathers
            text: |
              They already have one recessive allele. Like their brothers, they are affected whenever their mother passes on another.
        takeaway: For an X-linked recessive trait, sons depend on the mother alone, and affected daughters need an affected father.
      - id: count-the-groups
        title: How many genes a screen has found
        skill: 3
        variants:
          - {n: 7, list: '1 × 4, 2 × 5, 2 × 6 and 5 × 6', pairs: [[1, 4], [2, 5], [2, 6], [5, 6]], groups: 'Mutants 1 and 4 share one gene, and 2, 5 and 6 share another.', g: 2, lone: 'Mutants 3 and 7 complement all the others, so each marks a gene of its own.', s: 2, k: 4}
          - {n: 7, list: '1 × 3, 1 × 6, 2 × 4, 2 × 7, 3 × 6 and 4 × 7', pairs: [[1, 3], [1, 6], [2, 4], [2, 7], [3, 6], [4, 7]], groups: 'Mutants 1, 3 and 6 share one gene, and 2, 4 and 7 share another.', g: 2, lone: 'Mutant 5 complements all the others, so it marks a gene of its own.', s: 1, k: 6}
          - {n: 8, list: '1 × 8, 3 × 4, 3 × 7 and 4 × 7', pairs: [[1, 8], [3, 4], [3, 7], [4, 7]], groups: 'Mutants 1 and 8 share one gene, and 3, 4 and 7 share another.', g: 2, lone: 'Mutants 2, 5 and 6 complement all the others, so each marks a gene of its own.', s: 3, k: 4}
        prompt: |
          A screen finds @{n} true-breeding zebrafish mutants that lack stripes, numbered 1 to @{n}. Each has one recessive mutation. They are crossed in all possible pairs. The crosses @{list} give stripeless offspring, and all the other pairs give striped offspring. How many genes do the mutants identify?
        number:
          answer: g + s
          unit: genes
          slips:
            - value: g
              why: That counts only the groups with several members. A mutant that complements all the others is a group too.
            - value: n - k
              why: That removes one gene for every failed cross, but three mutants in one gene give three failed crosses and only two repeats.
        run:
          python: |
            gene = list(range(@{n} + 1))
            for a, b in @{pairs}:
                old, new = gene[b], gene[a]
                gene = [new if g == old else g for g in gene]
            print(len(set(gene[1:])))
        steps:
          - title: Decide what stripeless offspring mean
            text: |
              Neither parent supplied a working copy of the gene that the other lacks. Both mutations are in the same gene.
          - title: Gather the mutants that fail together
            text: |
              @{groups}
          - title: Account for the mutants that are left
            text: |
              @{lone} That makes $@{g} + @{s} = @{g + s}$ genes.
        takeaway: Each complementation group is one gene, even if it has only one member.
      - id: awkward-mutant
        title: A mutant that fits two groups
        skill: 3
        kind: chain
        variants:
          - {wild: Purple, withq: White, key: both, one: 'R × wild type is purple, so whatever R carries is recessive, and its other crosses can be trusted.', res: 'R supplies a working copy of neither gene. It is defective in both, as a double mutant would be.'}
          - {wild: White, withq: White, key: dom, one: 'R × wild type is white, although the wild type supplies a working copy of every gene. R carries a dominant mutation.', res: 'R would give white offspring with any partner, so its results with P and Q say nothing about which gene is altered.'}
          - {wild: Purple, withq: Purple, key: same, one: 'R × wild type is purple, so whatever R carries is recessive, and its other crosses can be trusted.', res: 'R complements Q but not P, so it shares a defective gene with P only.'}
        prompt: |
          P, Q and R are true-breeding white mutants of a purple flower. P and Q each carry one recessive mutation.

          | Cross | Offspring |
          |---|---|
          | P × Q | Purple |
          | R × P | White |
          | R × Q | @{withq} |
          | R × wild type | @{wild} |

          What is the best conclusion about R?
        choice:
          pick: key
          options:
            - id: both
              text: It is defective in P's gene and in Q's gene
              why: '@{key == "dom" ? "R gives white offspring even with the wild type, so its failures with P and Q are no evidence of shared genes." : "R × Q is purple, so R supplies a working copy of the gene that Q lacks."}'
            - id: dom
              text: These crosses cannot assign it to a gene
              why: That would be so for a dominant mutation, but R × wild type is purple.
            - id: same
              text: It is defective in P's gene but not in Q's
              why: R gives the same result with Q as with P, so nothing singles out P's gene.
            - id: one
              text: It shares a single defective gene with both
              why: P and Q complement each other, so there is no single gene that is defective in both of them.
        steps:
          - title: Check that the test is valid for the new mutant
            text: |
              @{one}
          - title: Compare the two known mutants
            text: |
              P × Q is purple, so their mutations lie in two different genes.
          - title: Interpret the crosses of R with those two
            text: |
              @{res}
        takeaway: Cross a mutant with the wild type before trusting any failure to complement.
      - id: eyes-and-wings
        title: An X-linked and an autosomal gene together
        skill: 4
        kind: chain
        variants:
          - {mom: 'white-eyed, long-winged', dad: 'red-eyed, short-winged', fx: 1, f1: 'white-eyed', ask: 'females with white eyes and long wings', sex: 0, eye: 1, sh: 0, wing: long, px: 1/4, pw: 3/4, auto: 1/8, N: 640, how: 'Every F₂ daughter gets the white allele from her father, and half get another from their mother.'}
          - {mom: 'red-eyed, short-winged', dad: 'white-eyed, long-winged', fx: 0, f1: 'red-eyed', ask: 'females with red eyes and short wings', sex: 0, eye: 0, sh: 1, wing: short, px: 1/2, pw: 1/4, auto: 3/8, N: 640, how: 'Every F₂ daughter gets the red allele from her father, so all the daughters have red eyes.'}
          - {mom: 'red-eyed, short-winged', dad: 'white-eyed, long-winged', fx: 0, f1: 'red-eyed', ask: 'males with white eyes and short wings', sex: 1, eye: 1, sh: 1, wing: short, px: 1/4, pw: 1/4, auto: 1/8, N: 800, how: 'Each F₂ son gets his only X from his heterozygous mother, so half of the sons have white eyes.'}
        prompt: |
          In fruit flies, white eyes are X-linked and recessive to red. Short wings are autosomal and recessive to long. True-breeding @{mom} females are crossed with true-breeding @{dad} males, and the F₁ flies are intercrossed. Of @{N} F₂ flies of both sexes, how many should be @{ask}?
        number:
          answer: N * px * pw
          slips:
            - value: 2 * N * px * pw
              why: That applies the share within one sex to all @{N} flies. Only half of them are of that sex.
            - value: N * auto * pw
              why: That uses 3 red to 1 white within each sex, as if eye color were autosomal.
        verify: 'near(answer, N / 16 * countOf(f(x) = mod(x, 2) == sex and mod(floor(x / 2), 2) * (sex == 1 ? 1 : fx) == eye and (floor(x / 4) == 0 ? 1 : 0) == sh, 0, 15))'
        steps:
          - title: Work out the F₁ of each sex
            text: |
              All are heterozygous for wing length. The females are heterozygous for eye color too. The males have only their mother's X, so they are @{f1}.
          - title: Follow sex and eye color together
            text: |
              @{how} So $@{frac(px)}$ of the whole F₂ have the wanted sex and eye color.
          - title: Bring in the autosomal gene
            text: |
              In either sex, $@{frac(pw)}$ have @{wing} wings.
              $$@{frac(px)} \times @{frac(pw)} \times @{N} = @{N * px * pw}$$
        takeaway: Treat sex and an X-linked trait as one outcome, then multiply by the autosomal fraction.
      - id: missing-males
        title: A lethal allele and the sex ratio
        skill: 4
        kind: chain
        variants:
          - {who: daughters, g: 1, line: 'Each daughter has an even chance of receiving the lethal X.'}
          - {who: daughters' daughters, g: 2, line: 'Half of her daughters are carriers, and each of those passes the lethal X to half of her own daughters.'}
          - {who: great-granddaughters in the all-female line, g: 3, line: 'The lethal X must pass from mother to daughter three times, with an even chance each time.'}
        let:
          c: 1 / 2^g
        prompt: |
          A female fly is heterozygous for an X-linked recessive allele that kills male embryos. In every generation, all the females mate with normal males and lay equal numbers of eggs. The offspring **of her @{who}** are pooled. What percentage of the survivors among them are expected to be male?
        number:
          answer: 100 * (1 - c / 2) / (2 - c / 2)
          decimals: 1
          unit: '%'
          slips:
            - value: 100 / 3
              why: That is the share from a carrier mother, but only some of these mothers are carriers.
            - value: 50 * (1 - c / 2)
              why: That is the living males' share of all the eggs. The dead embryos must come out of the total too.
            - value: 100 * (c / 3 + (1 - c) / 2)
              why: That averages the broods as if they were equally large, but carriers have fewer surviving offspring.
        verify: 'v = iterate(f(x) = [x[1], x[1] + 2 * x[2]], [1, 0], g); near(answer / 100, (v * [1, 2]) / (v * [3, 4]))'
        steps:
          - title: Find the share of these mothers that are carriers
            text: |
              @{line} So $@{frac(c)}$ of the mothers are carriers.
          - title: Find the share of male embryos that die
            text: |
              A son dies if his mother is a carrier and gives him that X. All daughters get a normal X from their father and live.
              $$@{frac(c)} \times \frac12 = @{frac(c / 2)}$$
          - title: Compare the surviving males with all survivors
            text: |
              For every @{2 / c} females, @{2 / c - 1} males are left.
              $$\frac{@{2 / c - 1}}{@{2 / c - 1} + @{2 / c}} \approx @{fix(100 * (1 - c / 2) / (2 - c / 2), 1)}\%$$
        takeaway: An X-linked lethal shows itself as missing males, and the shortage fades as carriers become rarer.
  - id: reading-pedigrees
    title: Reading Pedigrees
    cards:
      - title: Look for what is impossible
        text: |
          In a pedigree, squares are males, circles are females, and filled symbols, drawn here in solid white, are affected. Assume that a genotype always shows, and that there are no new mutations.

          Two unaffected parents with an affected child rule out dominance. Two affected parents with an unaffected child rule out a recessive allele of one gene.

          This trait is recessive. The affected child is a son, so it could be either autosomal or X-linked.
        figures:
          - alt: Two unaffected parents have an affected son and an unaffected daughter.
            graph: |
              graph {
                layout=neato; node [label="", shape=square, width=0.3, fixedsize=true]
                f [pos="0,0.8!"]; m [pos="1,0.8!", shape=circle]
                s [pos="0,0!", style=filled]; t [pos="1,0!", shape=circle]
                node [shape=point, width=0]
                a [pos="0.5,0.8!"]; b [pos="0.5,0.4!"]; c [pos="0,0.4!"]; d [pos="1,0.4!"]
                f -- a -- m; a -- b; s -- c -- b -- d -- t
              }
      - title: Modes that depend on sex
        text: |
          - **X-linked recessive**: an affected female has an affected father, and all her sons are affected.
          - **X-linked dominant**: an affected male passes the allele to all of his daughters and none of his sons.
          - **Y-linked**: the trait passes from a father to all of his sons, and never to a female.
          - **Mitochondrial**: in the simplest case, an affected mother passes the trait to all of her children, and a father to none.
      - title: Carry a risk down the tree
        text: |
          For a recessive disorder, the unaffected parents of an affected child are carriers if the gene is autosomal. An unaffected sibling is then a carrier with probability $2/3$, and each further generation halves that, if those who marry in are not carriers.

          Healthy children are evidence too. A woman has an even chance of carrying an X-linked disorder, and has one healthy son. Weight each possibility by its chance of giving that son: $1/4$ for a carrier and $1/2$ for a noncarrier. Her risk falls to
          $$\frac{1/4}{1/4 + 1/2} = \frac13$$
    problems:
      - id: one-telling-child
        title: One family and four hypotheses
        skill: 5
        variants:
          - {par: solid, k: [solid, filled, solid, solid], say: 'Two unaffected parents have two unaffected sons, one affected daughter and one unaffected daughter.', key: ar, one: 'Two unaffected parents have an affected child, so they carry the allele without showing it. It is recessive.', two: 'If the gene were on the X, the affected daughter would have a recessive allele from her father, and he would show it.', res: 'He is unaffected, so the gene is autosomal. Both parents are Aa, and she is aa.'}
          - {par: filled, k: [filled, filled, filled, solid], say: 'Two affected parents have two affected sons, one affected daughter and one unaffected daughter.', key: ad, one: 'Two affected parents have an unaffected child, so it is the normal allele that can be hidden. The trait is dominant.', two: 'If the gene were on the X, the affected father would give his dominant allele to every daughter.', res: 'One daughter is unaffected, so the gene is autosomal. Both parents are Aa, and she is aa.'}
        prompt: |
          The filled (solid white) symbols show a trait that is caused by one gene. Assume full penetrance and no new mutations. Which mode of inheritance fits this family?
        figures:
          - alt: '@{say}'
            graph: |
              graph {
                layout=neato; node [label="", shape=square, width=0.3, fixedsize=true]
                f [pos="0.7,0.9!", style=@{par}]; m [pos="1.7,0.9!", shape=circle, style=@{par}]
                k1 [pos="0,0!", style=@{k[1]}]; k2 [pos="0.8,0!", shape=circle, style=@{k[2]}]
                k3 [pos="1.6,0!", style=@{k[3]}]; k4 [pos="2.4,0!", shape=circle, style=@{k[4]}]
                node [shape=point, width=0]
                a [pos="1.2,0.9!"]; b [pos="1.2,0.45!"]
                j1 [pos="0,0.45!"]; j2 [pos="0.8,0.45!"]; j3 [pos="1.6,0.45!"]; j4 [pos="2.4,0.45!"]
                f -- a -- m; a -- b; k1 -- j1 -- j2 -- b -- j3 -- j4 -- k4; j2 -- k2; j3 -- k3
              }
        choice:
          pick: key
          options:
            - id: ar
              text: Autosomal recessive
              why: Two affected parents would both be aa, and could not have an unaffected child.
            - id: ad
              text: Autosomal dominant
              why: A child with a dominant trait must have a parent who shows it.
            - id: xr
              text: X-linked recessive
              why: '@{key == "ar" ? "An affected daughter would need the allele from her father too, and he would be affected." : "Two affected parents would have no normal allele to give to their unaffected daughter."}'
            - id: xd
              text: X-linked dominant
              why: '@{key == "ar" ? "The parent who passed on a dominant allele would be affected, and neither is." : "The father gives his only X to every daughter, so both would be affected."}'
        steps:
          - title: Find the child who differs from both parents
            text: |
              @{one}
          - title: See what X linkage would require
            text: |
              @{two}
          - title: Compare that with the pedigree
            text: |
              @{res}
        takeaway: A daughter who differs from both of her parents settles dominance and rules out the X at the same time.
      - id: three-generations
        title: A trait through three generations
        skill: 5
        variants:
          - {g: filled, d: filled, k: [solid, solid, solid, filled, filled, filled], say: 'An affected woman and an unaffected man have an affected son and an affected daughter. The son has two daughters and a son, all unaffected. The daughter has two sons and a daughter, all affected.', key: mt, man: 'He passes the trait to none of his children. That rules out the Y, which his son has, and a dominant allele on the X, which his daughters have.', rest: 'His sister is affected although her father is not, which rules out a recessive allele on the X.', res: 'Both affected mothers pass the trait to every child, as mitochondria are passed on in the egg.'}
          - {g: filled, d: filled, k: [filled, solid, filled, solid, filled, filled], say: 'An affected woman and an unaffected man have an affected son and an affected daughter. The son has two affected daughters and an unaffected son. The daughter has an unaffected son, an affected daughter and an affected son.', key: xd, man: 'He passes the trait to his daughters, who get neither his Y nor his mitochondria.', rest: 'His sister is affected although her father is not, which rules out a recessive allele on the X.', res: 'The affected father has only his daughters affected, while his heterozygous sister passes the trait to some children of each sex. That is X-linked dominance.'}
          - {g: solid, d: solid, k: [solid, solid, solid, filled, solid, solid], say: 'Two unaffected parents have an affected son and an unaffected daughter. The son has two daughters and a son, all unaffected. The daughter has an affected son, an unaffected daughter and an unaffected son.', key: xr, man: 'He passes the trait to none of his children. That rules out the Y, which his son has, and a dominant allele on the X, which his daughters have.', rest: 'His mother and sister are unaffected, yet each has an affected son. A fully penetrant mitochondrial trait could not skip them.', res: 'Both women are carriers of a recessive allele on the X, which shows only in the sons who receive it.'}
        prompt: |
          The filled (solid white) symbols show a rare, fully penetrant trait. There are no new mutations, and the two people who married into the family do not carry it. Which of **these** modes of inheritance fits?
        figures:
          - alt: '@{say} Both spouses in the second generation are unaffected.'
            graph: |
              graph {
                layout=neato; node [label="", shape=square, width=0.28, fixedsize=true]
                gf [pos="1.1,1.6!"]; gm [pos="1.9,1.6!", shape=circle, style=@{g}]
                w [pos="0.1,0.8!", shape=circle]; s [pos="1,0.8!", style=filled]
                d [pos="2,0.8!", shape=circle, style=@{d}]; h [pos="2.9,0.8!"]
                k1 [pos="0,0!", shape=circle, style=@{k[1]}]; k2 [pos="0.55,0!", style=@{k[2]}]; k3 [pos="1.1,0!", shape=circle, style=@{k[3]}]
                k4 [pos="1.9,0!", style=@{k[4]}]; k5 [pos="2.45,0!", shape=circle, style=@{k[5]}]; k6 [pos="3,0!", style=@{k[6]}]
                node [shape=point, width=0]
                a [pos="1.5,1.6!"]; b [pos="1.5,1.2!"]; b1 [pos="1,1.2!"]; b2 [pos="2,1.2!"]
                m1 [pos="0.55,0.8!"]; m2 [pos="2.45,0.8!"]
                j1 [pos="0,0.4!"]; j2 [pos="0.55,0.4!"]; j3 [pos="1.1,0.4!"]; j4 [pos="1.9,0.4!"]; j5 [pos="2.45,0.4!"]; j6 [pos="3,0.4!"]
                gf -- a -- gm; a -- b; s -- b1 -- b -- b2 -- d; w -- m1 -- s; d -- m2 -- h
                m1 -- j2 -- k2; k1 -- j1 -- j2 -- j3 -- k3; m2 -- j5 -- k5; k4 -- j4 -- j5 -- j6 -- k6
              }
        choice:
          pick: key
          options:
            - id: mt
              text: Mitochondrial
              why: Mitochondria come from the mother, but here an unaffected mother has an affected child.
            - id: xd
              text: X-linked dominant
              why: The affected man would pass the trait to both of his daughters, and neither has it.
            - id: xr
              text: X-linked recessive
              why: Every affected female would need an affected father, and the one in the second generation has none.
            - id: yl
              text: Y-linked
              why: The affected man shares his Y with his father and his son, and both are unaffected.
        steps:
          - title: Look at the children of the affected father
            text: |
              @{man}
          - title: Test the remaining modes on his female relatives
            text: |
              @{rest}
          - title: Check the mode that is left against the whole family
            text: |
              @{res}
        takeaway: The sons and daughters of an affected father are the quickest test of the modes that depend on sex.
      - id: sibling-and-stranger
        title: Risk with an unrelated partner
        skill: 6
        variants:
          - {dis: cystic fibrosis, c: 25}
          - {dis: phenylketonuria, c: 50}
          - {dis: Wilson disease, c: 90}
        prompt: |
          The filled (solid white) symbol shows @{dis}, which is autosomal recessive. P is known to be unaffected. Her partner Q is unrelated, and has a 1 in @{c} chance of being a carrier. The risk that their first child will be affected is 1 in how many?
        figures:
          - alt: Two unaffected parents have an affected son and an unaffected daughter, P. P and an unaffected man, Q, are expecting a child.
            graph: |
              graph {
                layout=neato; node [label="", shape=square, width=0.32, fixedsize=true]
                f [pos="0,1.5!"]; m [pos="1,1.5!", shape=circle]
                s [pos="0,0.7!", style=filled]; P [pos="1,0.7!", shape=circle, label="P"]; Q [pos="2,0.7!", label="Q"]
                k [pos="1.5,0!", shape=diamond, width=0.45, height=0.45, label="?"]
                node [shape=point, width=0]
                a [pos="0.5,1.5!"]; b [pos="0.5,1.1!"]; c [pos="0,1.1!"]; d [pos="1,1.1!"]; u [pos="1.5,0.7!"]
                f -- a -- m; a -- b; s -- c -- b -- d -- P; P -- u -- Q; u -- k
              }
        number:
          answer: 6 * c
          slips:
            - value: 8 * c
              why: That gives P an even chance of being a carrier. She is known not to be aa, which raises it to 2 in 3.
            - value: 4 * c
              why: That makes P a certain carrier, but she may have received both normal alleles.
            - value: 1.5 * c
              why: That is the chance that both are carriers. Even then, only a quarter of their children are affected.
        verify: near(1 / answer, mean([0, 0.5, 0.5]) * (0.5 / c))
        steps:
          - title: Work out the genotypes of P's parents
            text: |
              They are unaffected but have an aa son, so both are Aa.
          - title: Find the chance that P is a carrier
            text: |
              Their children are 1 AA : 2 Aa : 1 aa. P is not aa, so she is Aa with probability $2/3$.
          - title: Combine everything that must happen
            text: |
              P and Q must both be carriers, and then both must pass on the allele.
              $$\frac23 \times \frac{1}{@{c}} \times \frac14 = \frac{1}{@{6 * c}}$$
        takeaway: A recessive risk is the chance that each parent is a carrier, multiplied together and by one quarter.
      - id: cousins-with-an-uncle
        title: Cousins with an affected uncle
        skill: 6
        kind: chain
        variants:
          - {key: r36}
        prompt: |
          The filled (solid white) symbol shows a rare autosomal recessive disorder. Assume that the two people who married into the family are not carriers. If the first cousins P and Q have a child, what is the probability that it will be affected?
        figures:
          - alt: Two unaffected grandparents have an unaffected son, an affected son and an unaffected daughter. The unaffected son and his unaffected wife have an unaffected daughter, P. The daughter and her unaffected husband have an unaffected son, Q.
            graph: |
              graph {
                layout=neato; node [label="", shape=square, width=0.3, fixedsize=true]
                gf [pos="1.1,1.5!"]; gm [pos="1.9,1.5!", shape=circle]
                w [pos="0.1,0.7!", shape=circle]; s [pos="0.9,0.7!"]; u [pos="1.5,0.7!", style=filled]
                d [pos="2.1,0.7!", shape=circle]; h [pos="2.9,0.7!"]
                P [pos="0.5,0!", shape=circle, label="P"]; Q [pos="2.5,0!", label="Q"]
                node [shape=point, width=0]
                a [pos="1.5,1.5!"]; b [pos="1.5,1.1!"]; b1 [pos="0.9,1.1!"]; b2 [pos="2.1,1.1!"]; m1 [pos="0.5,0.7!"]; m2 [pos="2.5,0.7!"]
                gf -- a -- gm; a -- b -- u; s -- b1 -- b -- b2 -- d; w -- m1 -- s; d -- m2 -- h; m1 -- P; m2 -- Q
              }
        choice:
          pick: key
          options:
            - id: r36
              text: $1/36$
              why: Each cousin is a carrier with a chance of 1 in 3.
            - id: r64
              text: $1/64$
              why: That gives each of the uncle's siblings an even chance of being a carrier. They are unaffected, so it is 2 in 3.
            - id: r9
              text: $1/9$
              why: That is the chance that both cousins are carriers. Each must also pass the allele on.
            - id: r16
              text: $1/16$
              why: That makes both of the uncle's siblings certain carriers. Only his parents are.
        verify: 'g = [0, 0.5, 0.5]; p = sumOf(f(x) = g[1 + mod(x, 3)] * g[1 + floor(x / 3)] * binomialPmf(2, 2, 0.5), 0, 8) / 9; near(1 / p, answer == "r36" ? 36 : answer == "r64" ? 64 : answer == "r9" ? 9 : 16)'
        steps:
          - title: Start from the people who must be carriers
            text: |
              The affected man's parents are both Aa. So each of his unaffected siblings is a carrier with probability $2/3$, independently of the other.
          - title: Move down to the cousins
            text: |
              A cousin is a carrier only if that parent is one and passes the allele on.
              $$\frac23 \times \frac12 = \frac13$$
          - title: Bring the two lines together
            text: |
              Both cousins must be carriers, and two carriers have an affected child one time in four.
              $$\frac13 \times \frac13 \times \frac14 = \frac{1}{36}$$
        takeaway: Start from the certain carriers and multiply down each line of descent.
      - id: healthy-brothers
        title: What healthy brothers reveal
        skill: 6
        kind: chain
        variants:
          - {n: 2}
          - {n: 3}
          - {n: 4}
        prompt: |
          The filled (solid white) symbols show hemophilia A, which is X-linked and recessive. The square marked @{n} stands for @{n} unaffected sons. Ignore new mutations. Using **all** of the information, what is the probability that Q is a carrier?
        figures:
          - alt: Two unaffected parents have two affected sons and an unaffected daughter, P. P and her unaffected husband have @{n} unaffected sons and an unaffected daughter, Q.
            graph: |
              graph {
                layout=neato; node [label="", shape=square, width=0.32, fixedsize=true]
                gf [pos="0.3,1.6!"]; gm [pos="1.1,1.6!", shape=circle]
                s [pos="0,0.8!", style=filled]; u [pos="0.7,0.8!", style=filled]
                P [pos="1.4,0.8!", shape=circle, label="P"]; h [pos="2.4,0.8!"]
                k [pos="1.5,0!", label="@{n}"]; Q [pos="2.3,0!", shape=circle, label="Q"]
                node [shape=point, width=0]
                a [pos="0.7,1.6!"]; b [pos="0.7,1.2!"]; b1 [pos="0,1.2!"]; b2 [pos="1.4,1.2!"]
                m [pos="1.9,0.8!"]; j [pos="1.9,0.4!"]; j1 [pos="1.5,0.4!"]; j2 [pos="2.3,0.4!"]
                gf -- a -- gm; a -- b -- u; s -- b1 -- b -- b2 -- P; P -- m -- h; m -- j; k -- j1 -- j -- j2 -- Q
              }
        number:
          answer: 50 / (1 + 2^n)
          decimals: 1
          unit: '%'
          slips:
            - value: '25'
              why: That ignores P's @{n} unaffected sons, who make it less likely that she is a carrier.
            - value: 100 / (1 + 2^n)
              why: That is the risk for P. Even if she is a carrier, Q has only an even chance of receiving the allele.
            - value: 25 / 2^n
              why: That multiplies by the chance of the healthy sons, but never divides by the total chance of seeing them.
        verify: 'T = 2^(n + 2); fits(x) = mod(x, 2) == 0 or x < 4; near(answer / 100, countOf(f(x) = fits(x) and mod(x, 4) == 3, 0, T - 1) / countOf(g(x) = fits(x), 0, T - 1))'
        steps:
          - title: Find P's risk from her parents alone
            text: |
              Her mother has affected sons, so she is a carrier. P had a chance of $1/2$ of receiving that X.
          - title: Weight each possibility by P's sons
            text: |
              A noncarrier always has unaffected sons, so that weight stays at $1/2$. A carrier must pass on her normal X @{n} times.
              $$\frac12 \times \frac{1}{@{2^n}} = \frac{1}{@{2^(n + 1)}}$$
          - title: Update the risk for P
            text: |
              Divide the carrier's weight by the total.
              $$\frac{\frac{1}{@{2^(n + 1)}}}{\frac{1}{@{2^(n + 1)}} + \frac12} = \frac{1}{@{1 + 2^n}}$$
          - title: Pass the risk to her daughter
            text: |
              Q's father is unaffected, so she is a carrier only if P is one and gives her that X.
              $$\frac{1}{@{1 + 2^n}} \times \frac12 = \frac{1}{@{2 + 2^(n + 1)}}$$
              That is @{fix(50 / (1 + 2^n), 1)}%.
        takeaway: Each unaffected son halves the odds that his mother carries an X-linked disorder.
