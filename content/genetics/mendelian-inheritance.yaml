skills:
  - Predict genotypes and phenotypes from a cross at one gene
  - Use a testcross to uncover a hidden allele
  - Work forward and backward through a cross at two genes
  - Combine several genes with the product and sum rules
  - Find the chance of a given mix of children in a family
  - Test a genetic ratio with chi-square
lessons:
  - id: one-gene
    title: One Gene at a Time
    cards:
      - title: Alleles segregate
        text: |
          A diploid has two alleles of each autosomal gene, and each gamete gets one of them at random. A **homozygote** (AA or aa) breeds true. A **heterozygote** (Aa) shows the **dominant** trait, but passes on the **recessive** allele half of the time.

          Crossing AA with aa gives an F₁ that is all Aa. Crossing the F₁ with itself gives an F₂ of 1 AA : 2 Aa : 1 aa, which looks like 3 : 1.
        figures:
          - alt: A Punnett square for Aa with Aa holds AA, Aa, Aa and aa. The three boxes with an A are shaded.
            diagram: |
              height 120
              rect 0,1.2 2,2.4 "AA" green fill
              rect 2,1.2 4,2.4 "Aa" green fill
              rect 0,0 2,1.2 "Aa" green fill
              rect 2,0 4,1.2 "aa"
              text 1,2.9 "A"
              text 3,2.9 "a"
              text -0.5,1.8 "A"
              text -0.5,0.6 "a"
      - title: The testcross
        text: |
          To tell AA from Aa, cross the unknown with aa. This **tester** gives only recessive alleles, so each offspring reveals which allele came from the unknown parent.

          An Aa parent gives the two phenotypes equally often, and a single recessive offspring proves that it is Aa. A run of dominant offspring never quite proves AA, since Aa gives $n$ of them in a row with probability $(1/2)^n$.
      - title: Evidence changes the odds
        text: |
          Once an F₂ individual is seen to have the dominant trait, the aa box is ruled out. Two of the three remaining boxes are Aa.

          More generally, multiply each genotype's **prior** probability by the chance that it would give the evidence, then divide by the total. This is **Bayes' rule**. Suppose that AA and Aa are equally likely, and one testcross offspring is dominant. The products are $1/2$ for AA and $1/4$ for Aa, so the chance of Aa falls to
          $$\frac{1/4}{1/2 + 1/4} = \frac13$$
    problems:
      - id: parents-from-counts
        title: Four crosses with unknown parents
        skill: 1
        prompt: |
          One gene decides whether a plant's leaves are smooth or hairy. Call its dominant allele D. Match each cross and its offspring to the most likely genotypes of the parents.
        match:
          - left: 'Smooth × smooth: 92 smooth, 28 hairy'
            right: Dd × Dd
            why: Two parents that look alike give 3 to 1 only if both hide a recessive allele.
          - left: 'Smooth × hairy: 63 smooth, 57 hairy'
            right: Dd × dd
            why: The equal classes mirror the two kinds of gamete from a heterozygote.
          - left: 'Smooth × hairy: 120 smooth'
            right: DD × dd
            why: The smooth parent gave D to every one of 120 offspring.
          - left: 'Hairy × hairy: 120 hairy'
            right: dd × dd
            why: Hairy is the recessive trait, so a hairy plant has no D to give.
        steps:
          - title: Find a cross that reveals which trait is recessive
            text: |
              Two smooth parents had hairy offspring. The hairy allele was hidden in both, so it is recessive and both are Dd.
          - title: Fill in the plants with the recessive trait
            text: |
              Every hairy plant must be dd. Two of them can have only hairy offspring.
          - title: Read the other two crosses as testcrosses
            text: |
              With a dd partner, the offspring show the smooth parent's gametes. About half hairy means Dd, and none hairy in 120 means DD.
        takeaway: A one-gene trait that appears in the offspring of two parents who lack it is recessive.
      - id: segregating-families
        title: Plants that will not breed true
        skill: 1
        variants:
          - {dom: purple flowers, rec: white flowers, N: 360}
          - {dom: green pods, rec: yellow pods, N: 420}
          - {dom: tall stems, rec: short stems, N: 780}
        prompt: |
          True-breeding peas with @{dom} are crossed with true-breeding peas with @{rec}. One gene is involved, and the whole F₁ has @{dom}. A breeder picks @{N} F₂ plants **with @{dom}** and lets each self-pollinate to give a large family. How many of the families are expected to include plants with @{rec}?
        number:
          answer: 2 * N / 3
          slips:
            - value: N / 2
              why: Half of the whole F₂ is heterozygous, but the recessive quarter has already been left out of this group.
            - value: N / 3
              why: That counts the homozygous plants, which are the ones that breed true.
            - value: N / 4
              why: A quarter is the recessive share within a segregating family, not the share of families that segregate.
        verify: near(answer / N, binomialPmf(1, 2, 0.5) / (1 - binomialPmf(0, 2, 0.5)))
        steps:
          - title: Decide which plants can give the hidden trait
            text: |
              The F₁ shows that the allele for @{rec} is recessive. A selfed AA plant never gives aa, while a selfed Aa plant does.
          - title: Restrict the F₂ to the plants that were picked
            text: |
              The F₂ is 1 AA : 2 Aa : 1 aa. Picking only plants with @{dom} removes aa, so two of every three are Aa.
          - title: Apply that share to the families
            text: |
              Each plant founds one family.
              $$\frac23 \times @{N} = @{2 * N / 3}$$
        takeaway: Among F₂ individuals with the dominant trait, two thirds are heterozygous.
      - id: enough-test-offspring
        title: How large a testcross must be
        skill: 2
        variants:
          - {risk: 5}
          - {risk: 1}
          - {risk: 0.1}
        let:
          n: ceil(log2(100 / risk))
        prompt: |
          In cattle, a black coat (B) is dominant to red (b). A black bull is mated with red cows, and will be sold as BB if all of his calves are black. The breeder wants a Bb bull to have less than a @{risk}% chance of passing this test. What is the smallest number of calves that will do?
        number:
          answer: n
          unit: calves
          slips:
            - value: n - 1
              why: With that many calves, a Bb bull still passes @{sig(100 / 2^(n - 1), 3)}% of the time.
            - value: ceil(log(risk / 100) / log(0.75))
              why: That gives each calf a 3 in 4 chance of being black, as if the cows were Bb. Red cows are bb.
        verify: binomialPmf(0, answer, 0.5) < risk / 100 and binomialPmf(0, answer - 1, 0.5) >= risk / 100
        steps:
          - title: Find the chance that one calf hides the allele
            text: |
              A red cow always gives b. The calf of a Bb bull is black only if he gives B, which has probability $1/2$.
          - title: Require that of every calf
            text: |
              The calves are independent, so he passes a test of $n$ calves with probability $(1/2)^n$. For this to be below @{risk}%, we need
              $$2^n > @{100 / risk}$$
          - title: Find the smallest power that is large enough
            text: |
              Since $2^@{n - 1} = @{2^(n - 1)}$ falls short and $2^@{n} = @{2^n}$ does not, the test needs @{n} calves.
        takeaway: Each extra offspring of a testcross halves the chance that a heterozygote goes unnoticed.
      - id: after-roguing
        title: Breeding on after weeding out
        skill: 1
        kind: chain
        variants:
          - {how: 'pollinate one another at random', mode: 1, key: ninth, den: 9, mate: 'The pollen comes from a random plant of the same group, so it too carries d one time in three.', b: 1/3}
          - {how: 'each pollinate only themselves', mode: 2, key: sixth, den: 6, mate: 'A d egg can only be on a Dd plant. Its pollen comes from that same plant, so half of it carries d.', b: 1/2}
          - {how: 'are all pollinated by dwarf plants from another field', mode: 3, key: third, den: 3, mate: 'Dwarf plants are dd, so all of their pollen carries d.', b: 1}
        prompt: |
          Tall (D) is dominant to dwarf (d). A grower raises a large F₂ from Dd × Dd and pulls up every dwarf before it flowers. The remaining plants @{how}, and all set equal numbers of seeds. What fraction of their offspring will be dwarf?
        choice:
          pick: key
          options:
            - id: ninth
              text: $1/9$
              why: That draws the pollen at random from the tall F₂ plants, which is not how these were pollinated.
            - id: sixth
              text: $1/6$
              why: That gives every Dd plant a Dd partner, as self-pollination would.
            - id: third
              text: $1/3$
              why: That is the share of the eggs that carry d. The pollen must carry d too, and here not all of it does.
            - id: quarter
              text: $1/4$
              why: That treats every cross as Dd × Dd, but a third of the remaining plants are DD.
        verify: 'g = [0, 0.5, 0.5]; p = sumOf(f(x) = g[x] * (mode == 1 ? mean(g) : mode == 2 ? g[x] : 1), 1, 3) / 3; near(1 / p, answer == "ninth" ? 9 : answer == "sixth" ? 6 : answer == "third" ? 3 : 4)'
        steps:
          - title: List the genotypes that are left
            text: |
              Removing dd from 1 DD : 2 Dd : 1 dd leaves $1/3$ DD and $2/3$ Dd.
          - title: Find the chance that an egg carries the dwarf allele
            text: |
              The plant must be Dd, and must then pass on its d.
              $$\frac23 \times \frac12 = \frac13$$
          - title: Find the pollen that such an egg meets
            text: |
              @{mate} A dwarf needs d from both sides.
              $$\frac13 \times @{frac(b)} = \frac{1}{@{den}}$$
        takeaway: The same parents give different shares of recessive offspring, depending on who mates with whom.
      - id: still-a-carrier
        title: After a litter with no surprises
        skill: 2
        kind: chain
        variants:
          - {n: 3}
          - {n: 4}
          - {n: 5}
        prompt: |
          In mice, black fur (B) is dominant to brown (b). A black mouse from a Bb × Bb cross is testcrossed, and all @{n} of its pups are black. What is now the probability that it is Bb?
        number:
          answer: 200 / (2 + 2^n)
          decimals: 1
          unit: '%'
          slips:
            - value: 100 / 2^n
              why: That is the chance of this litter if the mouse is Bb, not the chance that it is Bb given the litter.
            - value: 100 / (1 + 2^n)
              why: That starts from even odds. A black mouse from Bb × Bb is twice as likely to be Bb as BB.
            - value: 200 / 3 / 2^n
              why: That is the chance of being Bb and having this litter. It must be divided by the total chance of such a litter.
        verify: near(answer / (100 - answer), iterate(f(x) = x / 2, 2, n))
        steps:
          - title: Start from what was known before the testcross
            text: |
              The mouse is black, so it is not bb. Its prior probabilities are $2/3$ for Bb and $1/3$ for BB.
          - title: Weight each genotype by the chance of this litter
            text: |
              A BB mouse always has black pups, so its weight stays at $1/3$. A Bb mouse must pass on B @{n} times in a row.
              $$\frac23 \times \frac{1}{@{2^n}} = @{frac(2, 3 * 2^n)}$$
          - title: Take the heterozygote's share of the total
            text: |
              These are the only two ways to get the litter.
              $$\frac{@{frac(2, 3 * 2^n)}}{@{frac(2, 3 * 2^n)} + \frac13} = @{frac(2, 2 + 2^n)}$$
              That is @{fix(200 / (2 + 2^n), 1)}%.
        takeaway: A testcross with no recessive offspring lowers the odds of a heterozygote, starting from what its parents tell you.
  - id: several-genes
    title: Several Genes at Once
    cards:
      - title: Split a cross into single genes
        text: |
          Genes on different chromosomes **assort independently**. So treat each gene as its own cross, and multiply the results. This is the **product rule**.

          In AaBb × AaBb, each gene gives the dominant trait with probability $3/4$. Both dominant traits appear together in
          $$\frac34 \times \frac34 = \frac{9}{16}$$
          of the offspring. The four phenotypes come in the ratio 9 : 3 : 3 : 1, but only when both parents are heterozygous at both genes.
      - title: Read a ratio backward
        text: |
          To find unknown parents, pool the offspring for one trait at a time and ignore the other.

          | Dominant to recessive | Parents |
          |---|---|
          | 3 : 1 | Aa × Aa |
          | 1 : 1 | Aa × aa |
          | All dominant | At least one AA |

          Real counts only approach these ratios, so 77 to 23 is read as 3 : 1.
      - title: Add outcomes that cannot overlap
        text: |
          If an event can happen in several ways that exclude one another, add their probabilities. This is the **sum rule**. In AaBb × AaBb, an offspring can show exactly one recessive trait in two ways:
          $$\frac14 \times \frac34 + \frac34 \times \frac14 = \frac38$$
          When there are many ways, it is often quicker to find the opposite event and subtract from 1. At least one recessive trait has probability $1 - 9/16 = 7/16$.
    problems:
      - id: tomato-seedlings
        title: Stems and leaves in a tomato cross
        skill: 3
        variants:
          - {mate: Aacc, m: [1, 0, 0, 0], w: [1, 0], stem: purple, leaf: uncut, ca: Aa × Aa, cc: Cc × cc, pa: 3/4, pc: 1/2, six: 3, N: 320}
          - {mate: aaCc, m: [0, 0, 1, 0], w: [0, 0], stem: green, leaf: uncut, ca: Aa × aa, cc: Cc × Cc, pa: 1/2, pc: 1/4, six: 1, N: 480}
          - {mate: Aacc, m: [1, 0, 0, 0], w: [0, 1], stem: green, leaf: cut, ca: Aa × Aa, cc: Cc × cc, pa: 1/4, pc: 1/2, six: 3, N: 640}
        prompt: |
          In tomatoes, a purple stem (A) is dominant to green, and cut leaves (C) are dominant to uncut. The genes assort independently. Of @{N} seedlings from AaCc × @{mate}, how many are expected to have a @{stem} stem and @{leaf} leaves?
        number:
          answer: N * pa * pc
          slips:
            - value: N * six / 16
              why: That uses the ratio for two double heterozygotes, but one parent here is @{mate}.
            - value: N / 4
              why: That makes the four phenotypes equally common, as they would be with an aacc partner.
        verify: 'hits = countOf(f(x) = max(mod(x, 2), m[1 + mod(floor(x / 2), 2)]) == w[1] and max(mod(floor(x / 4), 2), m[3 + floor(x / 8)]) == w[2], 0, 15); near(answer, N * hits / 16)'
        steps:
          - title: Treat stem color as its own cross
            text: |
              At this gene the cross is @{ca}, so $@{frac(pa)}$ of the seedlings have a @{stem} stem.
          - title: Do the same for leaf shape
            text: |
              Here the cross is @{cc}, so $@{frac(pc)}$ have @{leaf} leaves.
          - title: Combine the two traits
            text: |
              The genes are independent, so the fractions multiply.
              $$@{frac(pa)} \times @{frac(pc)} \times @{N} = @{N * pa * pc}$$
        takeaway: A cross at two independent genes is two one-gene crosses multiplied together.
      - id: unknown-pollen-parent
        title: The plant that gave the pollen
        skill: 3
        variants:
          - {c: [152, 147, 52, 49], key: Rryy, r: 'about 3 to 1, so the unknown plant is Rr', s: 'about 1 to 1, so it is yy'}
          - {c: [148, 53, 151, 48], key: rrYy, r: 'about 1 to 1, so the unknown plant is rr', s: 'about 3 to 1, so it is Yy'}
          - {c: [104, 97, 95, 104], key: rryy, r: 'about 1 to 1, so the unknown plant is rr', s: 'about 1 to 1, so it is yy'}
        prompt: |
          In peas, round seeds (R) are dominant to wrinkled, and yellow (Y) to green. An RrYy plant is pollinated by one unknown plant and bears these seeds.

          | Seeds | Number |
          |---|---|
          | Round, yellow | @{c[1]} |
          | Round, green | @{c[2]} |
          | Wrinkled, yellow | @{c[3]} |
          | Wrinkled, green | @{c[4]} |

          What is the unknown plant's most likely genotype?
        choice:
          pick: key
          options:
            - id: Rryy
              text: Rryy
              why: Rr × Rr would make only a quarter of the seeds wrinkled, and about half are.
            - id: rrYy
              text: rrYy
              why: Yy × Yy would make only a quarter of the seeds green, and about half are.
            - id: rryy
              text: rryy
              why: A double recessive would give four equal classes, but one of these traits splits 3 to 1.
            - id: RrYy
              text: RrYy
              why: Four phenotypes do not prove two double heterozygotes. Those would give 3 to 1 for both traits.
        verify: 'wr = (c[3] + c[4]) / sum(c) > 0.375; gr = (c[2] + c[4]) / sum(c) > 0.375; answer == (wr ? (gr ? "rryy" : "rrYy") : (gr ? "Rryy" : "RrYy"))'
        steps:
          - title: Pool the seeds by shape alone
            text: |
              There are $@{c[1]} + @{c[2]} = @{c[1] + c[2]}$ round and $@{c[3]} + @{c[4]} = @{c[3] + c[4]}$ wrinkled. The known parent is Rr and the ratio is @{r}.
          - title: Pool them by color alone
            text: |
              There are $@{c[1]} + @{c[3]} = @{c[1] + c[3]}$ yellow and $@{c[2]} + @{c[4]} = @{c[2] + c[4]}$ green. That is @{s}.
          - title: Test the combined genotype on one class
            text: |
              RrYy × @{key} should give wrinkled, green seeds one time in @{key == "rryy" ? 4 : 8}. That predicts @{key == "rryy" ? 100 : 50} of the 400, close to the @{c[4]} seen.
        takeaway: To find unknown parents, collapse the offspring to one trait at a time.
      - id: one-genotype-of-many
        title: One genotype from a four-gene cross
        skill: 4
        variants:
          - {u: Aa Bb Cc Dd, v: Aa Bb cc Dd, t: Aa bb Cc DD, cr: [Aa × Aa, Bb × Bb, Cc × cc, Dd × Dd], g: [Aa, bb, Cc, DD], d: [2, 4, 2, 4], h: 1}
          - {u: Aa Bb CC Dd, v: Aa bb Cc Dd, t: Aa Bb Cc Dd, cr: [Aa × Aa, Bb × bb, CC × Cc, Dd × Dd], g: [Aa, Bb, Cc, Dd], d: [2, 2, 2, 2], h: 2}
          - {u: Aa Bb Cc Dd, v: Aa Bb Cc dd, t: Aa Bb cc Dd, cr: [Aa × Aa, Bb × Bb, Cc × Cc, Dd × dd], g: [Aa, Bb, cc, Dd], d: [2, 2, 4, 2], h: 2}
        prompt: |
          Four genes assort independently in this cross.

          @{u} × @{v}

          On average, one offspring in how many has the genotype @{t}?
        number:
          answer: prod(d)
          slips:
            - value: prod(d) * 2^h
              why: That gives a heterozygote from two heterozygous parents a chance of 1 in 4. It can arise in two ways, so the chance is 1 in 2.
            - value: sum(d)
              why: That adds the four denominators. All four genes must come out right together, so their chances multiply.
        run:
          python: |
            from itertools import product
            eggs = list(product(*"@{u}".split()))
            sperm = list(product(*"@{v}".split()))
            kids = [" ".join("".join(sorted(p)) for p in zip(a, b)) for a in eggs for b in sperm]
            print(len(kids) // kids.count("@{t}"))
        steps:
          - title: Break the cross into single genes
            text: |
              Independent genes can be worked out separately, each with its own small Punnett square.

              | Cross | Wanted | Chance |
              |---|---|---|
              | @{cr[1]} | @{g[1]} | 1 in @{d[1]} |
              | @{cr[2]} | @{g[2]} | 1 in @{d[2]} |
              | @{cr[3]} | @{g[3]} | 1 in @{d[3]} |
              | @{cr[4]} | @{g[4]} | 1 in @{d[4]} |
          - title: Choose the rule that joins them
            text: |
              The offspring needs @{g[1]} **and** @{g[2]} **and** @{g[3]} **and** @{g[4]}, which calls for the product rule.
          - title: Combine the four chances
            text: |
              $$\frac{1}{@{d[1]}} \times \frac{1}{@{d[2]}} \times \frac{1}{@{d[3]}} \times \frac{1}{@{d[4]}} = \frac{1}{@{prod(d)}}$$
              So one offspring in @{prod(d)} has this genotype.
        takeaway: Four small Punnett squares and a product replace one square with 256 boxes.
      - id: unlike-either-parent
        title: Offspring with a new look
        skill: 4
        kind: chain
        variants:
          - {U: Aa Bb cc, V: Aa bb Cc, u: [1, 1, 0], v: [1, 0, 1], a: 3/4, b: 1/2, c: 1/2}
          - {U: Aa Bb Cc, V: Aa Bb cc, u: [1, 1, 1], v: [1, 1, 0], a: 3/4, b: 3/4, c: 1/2}
          - {U: Aa bb Cc, V: aa Bb cc, u: [1, 0, 1], v: [0, 1, 0], a: 1/2, b: 1/2, c: 1/2}
        let:
          p: a * b * c
        prompt: |
          Three independent genes control three separate traits, each with complete dominance. In the cross @{U} × @{V}, what fraction of the offspring have a combination of traits that matches **neither** parent?
        choice:
          show: '$@{frac(it)}$'
          right: {value: 1 - 2 * p}
          wrong:
            - value: 2 * p
              why: That is the fraction that does match one parent or the other.
            - value: 1 - p
              why: That removes the offspring that look like one parent, but leaves in those that look like the other.
            - value: (1 - p)^2
              why: That treats matching one parent and matching the other as independent. They exclude each other, so their chances add.
        verify: 'pr(k, on) = on == 1 ? 1 - (1 - u[k] / 2) * (1 - v[k] / 2) : (1 - u[k] / 2) * (1 - v[k] / 2); near(answer, sumOf(f(x) = (x == u * [1, 2, 4] or x == v * [1, 2, 4]) ? 0 : pr(1, mod(x, 2)) * pr(2, mod(floor(x / 2), 2)) * pr(3, floor(x / 4)), 0, 7))'
        steps:
          - title: Look for the shorter list of outcomes
            text: |
              Of the eight combinations of traits, six are new and only two are parental. It is quicker to find those two and subtract.
          - title: Find the chance of looking like each parent
            text: |
              Where both parents are heterozygous, $3/4$ of the offspring share their trait. Where the parents differ, each trait appears in half. So for either parent, the chance of matching at A, B and C is
              $$@{frac(a)} \times @{frac(b)} \times @{frac(c)} = @{frac(p)}$$
          - title: Remove both parental classes
            text: |
              The parents look different, so no offspring can match both, and the two chances add.
              $$1 - \left(@{frac(p)} + @{frac(p)}\right) = @{frac(1 - 2 * p)}$$
        takeaway: When most outcomes count, add up the few that do not and subtract from one.
      - id: two-or-more-recessives
        title: Seedlings with several recessive traits
        skill: 4
        kind: chain
        variants:
          - {V: Aa Bb cc, a: 1/4, b: 1/4, c: 1/2, N: 640}
          - {V: Aa bb cc, a: 1/4, b: 1/2, c: 1/2, N: 640}
          - {V: Aa Bb Cc, a: 1/4, b: 1/4, c: 1/4, N: 640}
        let:
          ab: a * b * (1 - c)
          ac: a * (1 - b) * c
          bc: (1 - a) * b * c
          abc: a * b * c
          p: ab + ac + bc + abc
        prompt: |
          Three independent genes control three separate traits, each with complete dominance. The cross Aa Bb Cc × @{V} gives @{N} seedlings. How many are expected to show **at least two** of the three recessive traits?
        number:
          answer: N * p
          slips:
            - value: N * (p - abc)
              why: That counts seedlings with exactly two recessive traits. Those with all three qualify too.
            - value: N * (a * b + a * c + b * c)
              why: That leaves the third gene free in each pair, so a seedling with all three recessive traits is counted three times.
        run:
          python: |
            from itertools import product
            eggs = list(product("Aa", "Bb", "Cc"))
            sperm = list(product(*"@{V}".split()))
            hits = sum(sum((p + q).islower() for p, q in zip(x, y)) >= 2 for x in eggs for y in sperm)
            print(@{N} * hits // 64)
        steps:
          - title: Find the chance of each recessive trait
            text: |
              Taking one gene at a time, aa has probability $@{frac(a)}$, bb has $@{frac(b)}$ and cc has $@{frac(c)}$.
          - title: List cases that cannot overlap
            text: |
              For exactly two recessive traits, the remaining one must be dominant. With C, B and A dominant in turn:
              $$\begin{aligned} @{frac(a)} \times @{frac(b)} \times @{frac(1 - c)} &= @{frac(ab)} \\ @{frac(a)} \times @{frac(1 - b)} \times @{frac(c)} &= @{frac(ac)} \\ @{frac(1 - a)} \times @{frac(b)} \times @{frac(c)} &= @{frac(bc)} \end{aligned}$$
              The fourth case, all three recessive, has probability $@{frac(abc)}$.
          - title: Add the cases and scale up
            text: |
              No seedling falls in two cases, so the sum rule applies.
              $$@{frac(ab)} + @{frac(ac)} + @{frac(bc)} + @{frac(abc)} = @{frac(p)}$$
              $$@{frac(p)} \times @{N} = @{N * p}$$
        takeaway: Before adding probabilities, specify every gene in each case so that the cases cannot overlap.
  - id: chance-and-evidence
    title: Chance and Evidence
    cards:
      - title: Count the birth orders
        text: |
          Each child is an independent draw. If each is affected with probability $p$, one particular order with $k$ affected among $n$ has probability $p^k(1-p)^{n-k}$. When the order does not matter, multiply by the number of orders.
          $$P = \binom{n}{k}p^k(1-p)^{n-k}$$
          Two carriers of a recessive disorder have $p = 1/4$. For one affected child out of two, there are two orders:
          $$2 \times \frac14 \times \frac34 = \frac38$$
          For "at least one", subtract the chance of none from 1.
      - title: Measure the misfit
        text: |
          The **chi-square** statistic compares observed counts, $O$, with the counts that a hypothesis predicts, $E$. Always use counts, never percentages.
          $$\chi^2 = \sum \frac{(O - E)^2}{E}$$
          A testcross gives 58 and 42 where 1 : 1 predicts 50 of each, so
          $$\chi^2 = \frac{8^2}{50} + \frac{(-8)^2}{50} = 2.56$$
          The larger the value, the worse the fit.
      - title: Decide whether chance is enough
        text: |
          For a ratio that is fixed in advance, the **degrees of freedom** are the number of classes minus one. At the 5% level, reject the ratio if $\chi^2$ exceeds the critical value.

          | Degrees of freedom | Critical value |
          |---|---|
          | 1 | 3.84 |
          | 2 | 5.99 |
          | 3 | 7.81 |

          A value of 2.56 from two classes is not enough to reject. That does not prove the ratio, since other ratios may fit as well.
    problems:
      - id: rank-family-outcomes
        title: Four outcomes for three children
        skill: 5
        prompt: |
          Two carriers of cystic fibrosis, an autosomal recessive disorder, plan to have three children. Order these outcomes from **least** to **most** likely.
        order:
          - text: All three are affected
            why: It needs a 1 in 4 event three times, which is 1 chance in 64.
          - text: Only the eldest is affected
            why: This is one particular birth order, with 9 chances in 64.
          - text: Exactly one is affected
            why: The affected child can be any of the three, for 27 chances in 64.
          - text: At least one is affected
            why: This adds the families with two or three affected, for 37 chances in 64.
        verify: binomialPmf(3, 3, 0.25) < 0.25 * binomialPmf(0, 2, 0.25) and 0.25 * binomialPmf(0, 2, 0.25) < binomialPmf(1, 3, 0.25) and binomialPmf(1, 3, 0.25) < 1 - binomialCdf(0, 3, 0.25)
        steps:
          - title: Start with the outcomes that fix every child
            text: |
              Each child is affected with probability $1/4$. All three affected has probability $(1/4)^3 = 1/64$. Only the eldest has
              $$\frac14 \times \frac34 \times \frac34 = \frac{9}{64}$$
          - title: Let the affected child come anywhere
            text: |
              There are three birth orders with exactly one, each equally likely.
              $$3 \times \frac{9}{64} = \frac{27}{64}$$
          - title: Use the opposite event for the remaining outcome
            text: |
              At least one is affected unless all three are unaffected.
              $$1 - \left(\frac34\right)^3 = \frac{37}{64}$$
        takeaway: A particular child, exactly one child and at least one child are three different questions.
      - id: mix-of-siblings
        title: A given mix in a large family
        skill: 5
        variants:
          - {who: 'Both parents are carriers of an autosomal recessive form of albinism.', cross: Aa × Aa, p: 1/4, n: 5, k: 2}
          - {who: 'One parent is heterozygous for a fully penetrant autosomal dominant disorder, and the other is unaffected.', cross: Aa × aa, p: 1/2, n: 6, k: 2}
          - {who: 'Both parents are carriers of an autosomal recessive form of deafness, at the same gene.', cross: Aa × Aa, p: 1/4, n: 4, k: 2}
        let:
          one: p^k * (1 - p)^(n - k)
          ways: combinations(n, k)
        prompt: |
          @{who} What is the probability that exactly @{k} of their @{n} children are affected? There are no twins.
        number:
          answer: ways * one
          decimals: 3
          slips:
            - value: one
              why: That is the chance of one particular birth order, and there are @{ways} such orders.
            - value: ways * p^k
              why: That leaves out the requirement that the other @{n - k} children be unaffected.
        verify: near(answer, binomialCdf(k, n, p) - binomialCdf(k - 1, n, p))
        steps:
          - title: Find the risk for a single child
            text: |
              The cross is @{cross}, so each child is affected with probability $@{frac(p)}$, whatever happened before.
          - title: Work out one birth order
            text: |
              Suppose that the eldest @{k} are affected and the other @{n - k} are not.
              $$\left(@{frac(p)}\right)^@{k}\left(@{frac(1 - p)}\right)^@{n - k} = @{frac(one)}$$
          - title: Allow for every birth order
            text: |
              The affected children can be chosen in $\binom{@{n}}{@{k}} = @{ways}$ ways, all equally likely.
              $$@{ways} \times @{frac(one)} \approx @{fix(ways * one, 3)}$$
        takeaway: The chance of a mix is the chance of one birth order times the number of orders.
      - id: dihybrid-chi-square
        title: How well an F₂ fits
        skill: 6
        variants:
          - {o: [81, 36, 27, 16]}
          - {o: [168, 66, 72, 14]}
          - {o: [99, 21, 36, 4]}
        let:
          N: sum(o)
          E: N * [9, 3, 3, 1] / 16
          d: o - E
          t: d .^ 2 ./ E
          X: sum(t)
        prompt: |
          A corn plant that is heterozygous at two genes is selfed. Purple kernels are dominant to yellow, and starchy to sweet.

          | Kernels | Number |
          |---|---|
          | Purple, starchy | @{o[1]} |
          | Purple, sweet | @{o[2]} |
          | Yellow, starchy | @{o[3]} |
          | Yellow, sweet | @{o[4]} |

          What is $\chi^2$ for the Mendelian ratio that two independent genes should give?
        number:
          answer: X
          decimals: 1
          slips:
            - value: sum(d .^ 2 ./ o)
              why: That divides each squared difference by the observed count. The divisor is the expected count.
            - value: sum((o - N / 4) .^ 2) / (N / 4)
              why: That expects four equal classes, as in a testcross. This plant was selfed.
        verify: near(answer, sum(o .^ 2 ./ [9, 3, 3, 1]) * 16 / sum(o) - sum(o))
        steps:
          - title: Turn the hypothesis into expected counts
            text: |
              A selfed double heterozygote should give 9 : 3 : 3 : 1. One sixteenth of the @{N} kernels is @{E[4]}, so we expect @{E[1]}, @{E[2]}, @{E[3]} and @{E[4]}.
          - title: Find each class's contribution
            text: |
              Square each difference and divide by the expected count, since the same gap matters more in a small class.
              $$\begin{aligned} (@{o[1]} - @{E[1]})^2/@{E[1]} &= @{fix(t[1], 1)} \\ (@{o[2]} - @{E[2]})^2/@{E[2]} &= @{fix(t[2], 1)} \\ (@{o[3]} - @{E[3]})^2/@{E[3]} &= @{fix(t[3], 1)} \\ (@{o[4]} - @{E[4]})^2/@{E[4]} &= @{fix(t[4], 1)} \end{aligned}$$
          - title: Add them and interpret the total
            text: |
              $$@{fix(t[1], 1)} + @{fix(t[2], 1)} + @{fix(t[3], 1)} + @{fix(t[4], 1)} = @{fix(X, 1)}$$
              Four classes give 3 degrees of freedom. The total is @{X > 7.81 ? "above" : "below"} the critical value of 7.81, so the ratio is @{X > 7.81 ? "rejected" : "not rejected"} at the 5% level.
        takeaway: Chi-square weighs each squared deviation against the count that was expected in that class.
      - id: rival-ratios
        title: Two hypotheses for one cross
        skill: 6
        kind: chain
        variants:
          - {a: 85, b: 35, key: neither, res: 'Both values are below 3.84, so neither ratio is rejected. This sample is too small to separate them.'}
          - {a: 408, b: 192, key: three, res: 'Only the value for 3 : 1 exceeds 3.84. The data are consistent with a lethal homozygote.'}
          - {a: 444, b: 156, key: two, res: 'Only the value for 2 : 1 exceeds 3.84. The data are consistent with ordinary dominance.'}
          - {a: 425, b: 175, key: both, res: 'Both values exceed 3.84, so both ratios are rejected. Perhaps only some of the homozygotes die.'}
        let:
          N: a + b
          d3: abs(b - N / 4)
          d2: abs(b - N / 3)
          X3: d3^2 / (3 * N / 4) + d3^2 / (N / 4)
          X2: d2^2 / (2 * N / 3) + d2^2 / (N / 3)
        prompt: |
          Flies that are heterozygous for a dominant bent-wing allele are crossed with each other. They give @{a} bent and @{b} normal offspring. The ratio should be 3 : 1 if bent homozygotes survive normally, or 2 : 1 if they all die as embryos. Using $\chi^2$ with a critical value of 3.84, which ratios are **rejected**?
        choice:
          pick: key
          options:
            - id: three
              text: 'Only 3 : 1'
              why: 'That needs a value above 3.84 for 3 : 1 and below it for 2 : 1. They are @{fix(X3, 2)} and @{fix(X2, 2)}.'
            - id: two
              text: 'Only 2 : 1'
              why: 'That needs a value above 3.84 for 2 : 1 and below it for 3 : 1. They are @{fix(X2, 2)} and @{fix(X3, 2)}.'
            - id: both
              text: Both ratios
              why: Counts need not match a ratio exactly. A value of @{fix(min(X2, X3), 2)} is well within what chance produces.
            - id: neither
              text: Neither ratio
              why: The proportions may look close, but with @{N} flies one ratio gives a value of @{fix(max(X2, X3), 2)}.
        verify: 'off(p) = abs(b - (a + b) * p) / sqrt((a + b) * p * (1 - p)) > normalInv(0.975); answer == (off(1 / 4) ? (off(1 / 3) ? "both" : "three") : (off(1 / 3) ? "two" : "neither"))'
        steps:
          - title: Test the ratio for surviving homozygotes
            text: |
              Of @{N} flies, 3 : 1 predicts @{3 * N / 4} and @{N / 4}. Each count is off by @{d3}.
              $$\frac{@{d3}^2}{@{3 * N / 4}} + \frac{@{d3}^2}{@{N / 4}} \approx @{fix(X3, 2)}$$
          - title: Test the ratio for lethal homozygotes
            text: |
              The ratio 2 : 1 predicts @{2 * N / 3} and @{N / 3}. Each count is off by @{d2}.
              $$\frac{@{d2}^2}{@{2 * N / 3}} + \frac{@{d2}^2}{@{N / 3}} \approx @{fix(X2, 2)}$$
          - title: Judge each against the critical value
            text: |
              @{res}
        takeaway: Each hypothesis gets its own test, and failing to reject one does not rule out another.
      - id: families-at-a-clinic
        title: The families that a clinic sees
        skill: 5
        kind: chain
        variants:
          - {n: 2}
          - {n: 3}
          - {n: 4}
        let:
          F: 4^n
          seen: 4^n - 3^n
          aff: n * 4^n / 4
        prompt: |
          A registry lists every family that has **at least one** child with a certain autosomal recessive disorder, and no others. A student picks out all the listed families that have two carrier parents and exactly @{n} children. What percentage of the children in these families are expected to be affected?
        number:
          answer: 100 * aff / (n * seen)
          decimals: 1
          unit: '%'
          slips:
            - value: '25'
              why: That holds over all carrier couples, but those with no affected child never reach the registry.
            - value: 100 * (1 + (n - 1) / 4) / n
              why: That would be right if one particular child, such as the eldest, were known to be affected. Here it can be any of them.
        verify: near(answer / 100, sumOf(f(x) = x / n * binomialPmf(x, n, 0.25), 1, n) / sumOf(g(x) = binomialPmf(x, n, 0.25), 1, n))
        steps:
          - title: Picture all carrier couples, listed or not
            text: |
              Take @{F} such families, which keeps the numbers whole. They have @{n * F} children, and a quarter of those, @{aff}, are affected.
          - title: Remove the families that are never listed
            text: |
              A family has no affected child with probability
              $$\left(\frac34\right)^@{n} = \frac{@{3^n}}{@{F}}$$
              That leaves $@{F} - @{3^n} = @{seen}$ families, with @{n * seen} children.
          - title: Recount among the children who remain
            text: |
              Only unaffected children were removed, so all @{aff} affected ones are still there.
              $$\frac{@{aff}}{@{n * seen}} \approx @{fix(100 * aff / (n * seen), 1)}\%$$
        takeaway: Finding families through their affected children pushes the observed share above the Mendelian quarter.
