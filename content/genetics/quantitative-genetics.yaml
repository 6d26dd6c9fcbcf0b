skills:
  - Add up allele effects to predict a phenotype
  - Estimate the number of genes from the extremes of an F₂
  - Split phenotypic variance into its causes
  - Calculate and interpret broad-sense and narrow-sense heritability
  - Estimate heritability from the resemblance of relatives
  - Predict a response to selection
lessons:
  - id: many-genes-one-trait
    title: Many Genes, One Trait
    cards:
      - title: Count the increasing alleles
        text: |
          In the simplest model of a **quantitative trait**, several unlinked genes have equal, **additive** effects. Each increasing allele, written as a capital, adds the same amount to a baseline. There is no dominance, so AAbb, AaBb and aaBB all look alike.

          Suppose that aabb is 10 cm tall and AABB is 22 cm. Four alleles account for the difference, so each adds
          $$\frac{22 - 10}{4} = 3\ \text{cm}$$
          A plant with three of them is $10 + 3 \times 3 = 19$ cm tall.
      - title: The F₂ is binomial
        text: |
          An F₁ that is heterozygous at $n$ genes gives an F₂ in which each of $2n$ alleles is equally likely to be increasing or not. The share with exactly $k$ increasing alleles is
          $$\binom{2n}{k}\left(\frac12\right)^{2n}$$
          With two genes, the five classes come in the ratio 1 : 4 : 6 : 4 : 1. Most classes hold several genotypes, and only those that are homozygous at every gene breed true.
        figures:
          - alt: For 0, 1, 2, 3 and 4 increasing alleles, the bars have heights of 1, 4, 6, 4 and 1 sixteenths.
            plot: |
              categories "0" "1" "2" "3" "4" title="Increasing alleles"
              y 0..8 "Sixteenths of the F₂" step=2
              axes height=110
              bars 1 4 6 4 1 values
      - title: Rare extremes mean many genes
        text: |
          An F₂ individual is at the top of the range only if it is homozygous for the increasing allele at every segregating gene. For $n$ genes, that has probability $(1/4)^n$, and so does the bottom of the range. If 1 in 16 is at one extreme, two genes are segregating.

          The extremes match the two parents only if one parent had all the increasing alleles. AAbb × aaBB gives an F₂ that goes beyond both.
    problems:
      - id: add-the-alleles
        title: The mass of one genotype's fruit
        skill: 1
        variants:
          - {lo: 40, hi: 88, g: AA Bb cc DD, k: 5, loci: 3}
          - {lo: 30, hi: 70, g: Aa bb Cc Dd, k: 3, loci: 3}
          - {lo: 60, hi: 132, g: AA BB Cc DD, k: 7, loci: 4}
        let:
          a: (hi - lo) / 8
        prompt: |
          Four genes have equal, additive effects on fruit mass. Plants that are aa bb cc dd bear @{lo} g fruits, and plants that are AA BB CC DD bear @{hi} g fruits. Ignoring the environment, what is the mass for @{g}?
        number:
          answer: lo + k * a
          unit: g
          slips:
            - value: lo + loci * 2 * a
              why: That treats the capital alleles as dominant. A heterozygous gene adds only half as much as a homozygous one.
            - value: k * a
              why: That is only what the increasing alleles add. A fruit with none of them still weighs @{lo} g.
            - value: hi * k / 8
              why: That shares all @{hi} g among the alleles. They explain only the difference between the two extremes.
        run:
          python: |
            alleles = "@{g}".replace(" ", "")
            print(sum(@{hi} if x.isupper() else @{lo} for x in alleles) / len(alleles))
        steps:
          - title: Find the effect of one allele
            text: |
              The two extremes differ by eight alleles, two at each gene.
              $$\frac{@{hi} - @{lo}}{8} = @{a}\ \text{g}$$
          - title: Count the increasing alleles in the genotype
            text: |
              With no dominance, every capital counts, and @{g} has @{k}.
          - title: Add their effects to the baseline
            text: |
              Start from the plant that has none.
              $$@{lo} + @{k} \times @{a} = @{lo + k * a}\ \text{g}$$
        takeaway: With equal, additive effects, only the number of increasing alleles matters.
      - id: genes-from-extremes
        title: How many genes separate two lines
        skill: 2
        variants:
          - {N: 1920, a: 29, b: 31}
          - {N: 3072, a: 13, b: 11}
          - {N: 8192, a: 7, b: 9}
        let:
          m: (a + b) / 2
          n: round(log(N / m, 4))
        prompt: |
          True-breeding short and tall lines of a plant are crossed. Among @{N} F₂ plants, @{a} are as short as the short line and @{b} are as tall as the tall line, and none goes beyond them. Assume unlinked genes with equal, additive effects and no environmental variation. At how many height genes do the lines most likely differ?
        number:
          answer: n
          unit: genes
          slips:
            - value: 2 * n
              why: That uses a factor of one half, which counts alleles. Each gene is homozygous in a given direction one time in four.
            - value: 2 * n - 1
              why: That pools the two extremes and uses a factor of one half. Each extreme by itself has a chance of one quarter per gene.
        verify: near(N * (binomialPmf(0, 2 * answer, 0.5) + binomialPmf(2 * answer, 2 * answer, 0.5)), a + b)
        steps:
          - title: Estimate the frequency of one extreme
            text: |
              The two extremes are equally likely, so average their counts to get @{m}.
              $$\frac{@{m}}{@{N}} = \frac{1}{@{N / m}}$$
          - title: Write that frequency in terms of the genes
            text: |
              A plant at the short extreme is homozygous for the short line's allele at all $n$ genes. Each has a chance of $1/4$, giving $(1/4)^n$.
          - title: Match the two
            text: |
              Since $4^@{n} = @{4^n}$, the lines differ at @{n} genes.
        takeaway: Each extra segregating gene makes an F₂ extreme four times as rare.
      - id: one-class-of-the-f2
        title: How many plants reach one height
        skill: 1
        kind: chain
        variants:
          - {n: 3, lo: 20, hi: 50, h: 40, N: 640}
          - {n: 4, lo: 60, hi: 100, h: 75, N: 1024}
          - {n: 3, lo: 36, hi: 72, h: 54, N: 960}
        let:
          a: (hi - lo) / (2 * n)
          k: (h - lo) / a
          w: combinations(2 * n, k)
        prompt: |
          Two true-breeding lines are @{lo} cm and @{hi} cm tall. They differ at @{n} unlinked genes with equal, additive effects, and the tall line has all the increasing alleles. Ignoring the environment, how many of @{N} F₂ plants should be @{h} cm tall?
        number:
          answer: N * w / 4^n
          slips:
            - value: N / 4^n
              why: That allows only one arrangement of the increasing alleles. Any @{k} of the @{2 * n} will do.
            - value: N / (2 * n + 1)
              why: That makes the @{2 * n + 1} heights equally common, but the middle ones can arise in many more ways.
        run:
          python: |
            from itertools import product
            plants = list(product((@{lo}, @{hi}), repeat=2 * @{n}))
            print(@{N} * sum(sum(p) == @{h} * len(p) for p in plants) // len(plants))
        steps:
          - title: Turn the height into a number of alleles
            text: |
              Each of the @{2 * n} alleles adds $@{hi - lo}/@{2 * n} = @{a}$ cm. The number needed to reach @{h} cm is
              $$\frac{@{h} - @{lo}}{@{a}} = @{k}$$
          - title: Count the ways to inherit that many
            text: |
              The F₁ is heterozygous at every gene, so there are $2^@{2 * n} = @{4^n}$ equally likely outcomes. Those with @{k} increasing alleles number
              $$\binom{@{2 * n}}{@{k}} = @{w}$$
          - title: Scale to the whole F₂
            text: |
              The expected number of plants is
              $$\frac{@{w}}{@{4^n}} \times @{N} = @{N * w / 4^n}$$
        takeaway: The classes of an additive F₂ follow the binomial distribution, with one trial for each allele.
      - id: beyond-both-parents
        title: An F₂ that outdoes its parents
        skill: 2
        kind: chain
        variants:
          - {p: 40, q: 52, lo: 34, hi: 58, one: 256}
          - {p: 66, q: 90, lo: 58, hi: 98, one: 1024}
          - {p: 30, q: 40, lo: 20, hi: 50, one: 64}
        let:
          n: round(log(one, 4))
          g: (hi - lo) / n
          k: (q - lo) / g
        prompt: |
          True-breeding lines of @{p} cm and @{q} cm are crossed. A very large F₂ ranges from @{lo} cm to @{hi} cm, and each of those extremes makes up 1 in @{one} plants. Assume unlinked genes with equal, additive effects and no environmental variation. At how many of the segregating genes does the **@{q} cm line** carry the increasing allele?
        number:
          answer: k
          unit: genes
          slips:
            - value: n
              why: That is all of the segregating genes. If this line had every increasing allele, no F₂ plant could be taller.
            - value: 2 * k
              why: That counts its increasing alleles. A true-breeding line has two at each such gene.
            - value: (q - p) / g
              why: That is how many more such genes it has than the shorter line, which has some of its own.
        verify: 'rest = log2(one) / 2 - answer; rest > 0 and near((hi - q) / rest, (hi - p) / answer)'
        steps:
          - title: Count the segregating genes
            text: |
              Each extreme has a frequency of $(1/4)^n$, and $4^@{n} = @{one}$, so there are @{n}.
          - title: Find what one homozygous gene adds
            text: |
              The F₂ extremes, not the parents, have none and all of the increasing alleles.
              $$\frac{@{hi} - @{lo}}{@{n}} = @{g}\ \text{cm}$$
          - title: Place the taller line on that scale
            text: |
              It is homozygous at every gene, and stands @{q - lo} cm above the minimum.
              $$\frac{@{q - lo}}{@{g}} = @{k}$$
          - title: Check with the other line
            text: |
              It must have the increasing allele at the one remaining gene, and $@{lo} + @{g} = @{p}$ cm, as observed.
        takeaway: Offspring can exceed both parents when each parent holds increasing alleles that the other lacks.
      - id: true-breeders-in-a-class
        title: Which selected plants will breed true
        skill: 1
        kind: chain
        variants:
          - {n: 3, lo: 30, hi: 48, h: 42}
          - {n: 2, lo: 24, hi: 40, h: 32}
          - {n: 4, lo: 20, hi: 44, h: 32}
        let:
          a: (hi - lo) / (2 * n)
          k: (h - lo) / a
          all: combinations(2 * n, k)
          pure: combinations(n, k / 2)
        prompt: |
          Two true-breeding lines have leaves @{lo} mm and @{hi} mm wide. They differ at @{n} unlinked genes with equal, additive effects, and the wider line has all the increasing alleles. There is no environmental variation. A breeder keeps only the F₂ plants with @{h} mm leaves. What fraction of **these** will breed true when selfed?
        choice:
          show: '$@{frac(it)}$'
          right: {value: pure / all}
          wrong:
            - value: 1 / 2^n
              why: That is the fully homozygous share of the whole F₂. The share differs from one width to another.
            - value: pure / 4^n
              why: That is their share of the whole F₂, but the breeder has already discarded the other widths.
            - value: 1 / all
              why: That counts one true-breeding genotype. The increasing alleles can be fixed at any @{k / 2} of the @{n} genes.
        verify: 'dose(x, j) = mod(floor(x / 4^j), 2) + mod(floor(x / (2 * 4^j)), 2); fits(x) = near(lo + (hi - lo) * sumOf(u(j) = dose(x, j), 0, n - 1) / (2 * n), h); hom(x) = countOf(v(j) = dose(x, j) == 1, 0, n - 1) == 0; near(answer, countOf(f(x) = fits(x) and hom(x), 0, 4^n - 1) / countOf(g(x) = fits(x), 0, 4^n - 1))'
        steps:
          - title: Find what the kept plants have in common
            text: |
              Each allele adds $@{hi - lo}/@{2 * n} = @{a}$ mm. A leaf @{h - lo} mm above the baseline therefore means @{k} increasing alleles.
          - title: Count all the ways to have that many
            text: |
              Any @{k} of the @{2 * n} inherited alleles can be the increasing ones, and all these ways are equally likely.
              $$\binom{@{2 * n}}{@{k}} = @{all}$$
          - title: Count the ways with no heterozygous gene
            text: |
              To breed true, a plant must have its increasing alleles in pairs, filling @{k / 2} of the @{n} genes.
              $$\binom{@{n}}{@{k / 2}} = @{pure}$$
              So @{pure} of every @{all} kept plants breed true, which is $@{frac(pure / all)}$.
        takeaway: Individuals with the same intermediate phenotype can have many genotypes, and most of them still segregate.
  - id: variance-and-heritability
    title: Variance and Heritability
    cards:
      - title: Variances add
        text: |
          If genes and environment act independently, the **phenotypic variance** is the sum of a genetic and an environmental part.
          $$V_P = V_G + V_E$$
          Clones, an inbred line or the F₁ of two inbred lines have no genetic differences, so their variance estimates $V_E$.

          Standard deviations do not add, so square them first. If clones have a standard deviation of 2 cm and a mixed population has 3 cm, then $V_G = 9 - 4 = 5$ cm².
      - title: Two heritabilities
        text: |
          Genetic variance has **additive** ($V_A$), **dominance** ($V_D$) and gene **interaction** ($V_I$) parts. Parents pass on single alleles, not their combinations, so it is the additive part that reliably makes offspring resemble them.

          **Broad-sense** heritability counts all three, and **narrow-sense** heritability only the additive part.
          $$H^2 = \frac{V_G}{V_P} \qquad h^2 = \frac{V_A}{V_P}$$
          With $V_A = 2$, $V_D = 1$, $V_I = 0$ and $V_E = 7$, the total is 10. So $H^2 = 0.3$ and $h^2 = 0.2$. The square is just part of each symbol.
      - title: What heritability does not say
        text: |
          Heritability describes the differences **within** one population in one range of environments. It is not the share of an individual's trait that genes built, and it does not explain a gap between groups that live in different conditions.

          Nor is it fixed. Making the environment more uniform raises it, and removing genetic variation lowers it. A trait with high heritability can still change greatly in a new environment.
    problems:
      - id: four-variance-ratios
        title: Four ratios from one table
        skill: 4
        variants:
          - {A: 30, D: 12, I: 6, E: 72}
          - {A: 36, D: 18, I: 6, E: 20}
        let:
          G: A + D + I
          P: G + E
        prompt: |
          The variance in body mass in a flock of quail has these components.

          | Source | Variance (g²) |
          |---|---|
          | Additive | @{A} |
          | Dominance | @{D} |
          | Gene interaction | @{I} |
          | Environment | @{E} |

          Match each quantity to its value.
        match:
          - left: Broad-sense heritability
            right: '@{G / P}'
            why: All three genetic parts, @{G} together, are divided by the total of @{P}.
          - left: Narrow-sense heritability
            right: '@{A / P}'
            why: Only the additive @{A} is divided by the total of @{P}.
          - left: Nongenetic share of all variance
            right: '@{E / P}'
            why: The environment contributes @{E} of the @{P}.
          - left: Additive share of genetic variance
            right: '@{A / G}'
            why: This divides by the genetic @{G}, so it is not a heritability.
        steps:
          - title: Build the two totals
            text: |
              The genetic variance is $@{A} + @{D} + @{I} = @{G}$ g². With the environment, the phenotypic variance is $@{G} + @{E} = @{P}$ g².
          - title: Form the two heritabilities
            text: |
              Both are shares of the phenotypic variance.
              $$H^2 = \frac{@{G}}{@{P}} = @{G / P}$$
              $$h^2 = \frac{@{A}}{@{P}} = @{A / P}$$
          - title: Form the other two shares
            text: |
              The environment accounts for $@{E}/@{P} = @{E / P}$ of the total. Within the genetic part alone, $@{A}/@{G} = @{A / G}$ is additive.
        takeaway: Both heritabilities divide by the whole phenotypic variance, and they differ only in what goes on top.
      - id: variance-from-two-generations
        title: The spread of an F₁ and an F₂
        skill: 3
        variants:
          - {a: 3, b: 7}
          - {a: 4, b: 6}
          - {a: 5, b: 9}
        prompt: |
          Two inbred lines of tobacco are crossed, and the F₁ and F₂ are grown side by side. Flower length has a **standard deviation** of @{a} mm in the F₁ and @{b} mm in the F₂. Assume that the environment adds the same variance to every genotype. What is the genetic variance in the F₂?
        number:
          answer: b^2 - a^2
          unit: mm²
          slips:
            - value: (b - a)^2
              why: That subtracts the standard deviations before squaring. It is the variances that add.
            - value: b^2
              why: That is the whole variance of the F₂, which includes the effect of the environment.
        verify: near(hypot(sqrt(answer), a), b)
        steps:
          - title: Decide why the F₁ plants differ
            text: |
              They are heterozygous, but all have the same genotype. Their variance is purely environmental.
              $$V_E = @{a}^2 = @{a^2}\ \text{mm}^2$$
          - title: Find the total variance of the F₂
            text: |
              Here the genes segregate too, so both causes contribute.
              $$V_P = @{b}^2 = @{b^2}\ \text{mm}^2$$
          - title: Remove the environmental part
            text: |
              What remains is due to differences in genotype.
              $$V_G = @{b^2} - @{a^2} = @{b^2 - a^2}\ \text{mm}^2$$
        takeaway: A genetically uniform group measures the environmental variance, even when all its members are heterozygous.
      - id: gap-between-fields
        title: Two farms and a high heritability
        skill: 4
        prompt: |
          Each of two farms grows its own genetically varied stock of sunflowers. Within each farm, the broad-sense heritability of height is 0.8. The plants on one farm average 50 cm taller than those on the other. How much of that gap is due to genetic differences between the stocks?
        choice:
          right: It could be any amount, even none
          wrong:
            - text: About 40 cm, which is 80% of the gap
              why: That applies a share of the variance within a farm to a difference between farms, which it does not describe.
            - text: None, since the heritabilities are equal
              why: Two stocks can have the same heritability and still carry very different alleles.
            - text: Over half, since the heritability is high
              why: A difference in soil or water that affects a whole farm equally never enters that farm's heritability.
        steps:
          - title: Say what the figure of 0.8 compares
            text: |
              It compares plants on the same farm, and attributes 80% of the variance among them to their genotypes.
          - title: Imagine a case with no genetic gap
            text: |
              Sow one bag of mixed seed on rich soil and on poor soil. Heritability can be 0.8 in each field, yet the whole gap is due to the soil.
          - title: Imagine the opposite case
            text: |
              Sow a tall stock and a short stock on identical soils. The same figures can result, with a gap that is wholly genetic. Only growing both stocks together would tell these cases apart.
        takeaway: Heritability within groups does not reveal the cause of a difference between them.
      - id: hidden-dominance-variance
        title: Genetic variance that is not additive
        skill: 3
        kind: chain
        variants:
          - {P: 80, E: 28, h: 0.4}
          - {P: 150, E: 60, h: 0.36}
          - {P: 60, E: 33, h: 0.25}
        prompt: |
          In a field of genetically varied poplars, trunk diameter has a variance of @{P} mm² and a narrow-sense heritability of @{h}. Among cuttings of a single tree, scattered through the same field, the variance is @{E} mm². Assume that genes and environment act independently. How much of the varied trees' variance is due to **dominance and gene interaction** together?
        number:
          answer: P - E - h * P
          unit: mm²
          slips:
            - value: (P - E) * (1 - h)
              why: That takes @{h} of the genetic variance as additive. Heritability is a share of the phenotypic variance.
            - value: P * (1 - h)
              why: That is everything that is not additive, including the environmental variance.
            - value: P - E
              why: That is all the genetic variance, including its additive part.
        verify: near((P - answer - E) / P, h)
        steps:
          - title: Use the cuttings to isolate the genetic variance
            text: |
              They share one genotype, so their variance is $V_E$.
              $$V_G = @{P} - @{E} = @{P - E}\ \text{mm}^2$$
          - title: Use the heritability to find the additive part
            text: |
              Since $h^2 = V_A/V_P$, multiply by the phenotypic variance.
              $$V_A = @{h} \times @{P} = @{h * P}\ \text{mm}^2$$
          - title: See what genetic variance is left
            text: |
              Dominance and interaction make up the rest of $V_G$.
              $$@{P - E} - @{h * P} = @{P - E - h * P}\ \text{mm}^2$$
        takeaway: The gap between broad-sense and narrow-sense heritability is variance from combinations of alleles.
      - id: heritability-indoors
        title: The same seeds in a growth chamber
        skill: 4
        kind: chain
        variants:
          - {H: 0.4, h: 0.3, cut: 75}
          - {H: 0.5, h: 0.2, cut: 60}
          - {H: 0.3, h: 0.25, cut: 50}
        let:
          G: round(100 * H)
          A: round(100 * h)
          E: (100 - G) * (100 - cut) / 100
        prompt: |
          Outdoors, flowering time in a plant population has a broad-sense heritability of @{H} and a narrow-sense heritability of @{h}. A growth chamber reduces the environmental variance **by** @{cut}% and leaves every genetic component unchanged. What is the narrow-sense heritability in the chamber?
        number:
          answer: A / (G + E)
          decimals: 2
          slips:
            - value: h
              why: The additive variance is unchanged, but it is now a share of a smaller total.
            - value: G / (G + E)
              why: That is the new broad-sense heritability, with all the genetic variance on top.
            - value: A / (A + (100 - A) * (100 - cut) / 100)
              why: That shrinks everything that is not additive. The dominance and interaction variance stays as it was.
        verify: near(1 / h - 1 / answer, cut / 100 * (1 - H) / h)
        steps:
          - title: Turn the outdoor ratios into variances
            text: |
              Only proportions matter, so call the total 100. Then $V_G = @{G}$, of which $V_A = @{A}$, and $V_E = @{100 - G}$.
          - title: Shrink only the environmental part
            text: |
              The chamber leaves $@{100 - G} \times @{(100 - cut) / 100} = @{E}$ of it, so the total becomes $@{G} + @{E} = @{G + E}$.
          - title: Take the additive share of the new total
            text: |
              $$h^2 = \frac{@{A}}{@{G + E}} \approx @{fix(A / (G + E), 2)}$$
              Heritability has risen although no allele has changed.
        takeaway: Heritability belongs to a population in an environment, so a more uniform environment raises it.
  - id: relatives-and-selection
    title: Relatives and Selection
    cards:
      - title: Compare two kinds of twin
        text: |
          Identical (MZ) twins share all their alleles, and fraternal (DZ) twins share half on average. If gene effects are additive and both kinds of twin share their environment equally, the gap between their correlations reflects **half** of the heritability.
          $$h^2 \approx 2(r_{MZ} - r_{DZ})$$
          Correlations of 0.7 and 0.45 give $2(0.7 - 0.45) = 0.5$. A high correlation in both kinds of twin points to a shared home, not to genes.
      - title: Regress offspring on parents
        text: |
          Plot the mean of each family's offspring against the **midparent** value, the mean of its two parents. If relatives share no environment, the slope of the best line is $h^2$.

          Against just **one** parent, with mates chosen at random, the slope is only $h^2/2$, since that parent supplies half of the genes. A slope of 0.1 on mothers alone means $h^2 = 0.2$.
      - title: The breeder's equation
        text: |
          The **selection differential**, $S$, is the mean of the chosen parents minus the mean of their population. The **response**, $R$, is the change in the mean after one generation.
          $$R = h^2 S$$
          If a herd averages 100 kg, the parents average 110 kg and $h^2 = 0.3$, the offspring should average $100 + 0.3 \times 10 = 103$ kg.

          Mothers and fathers contribute equally, however many there are of each. Measuring $R/S$ gives the **realized heritability**.
    problems:
      - id: rank-by-twins
        title: Four traits in twins
        skill: 5
        variants:
          - {P: [0.90, 0.80], Q: [0.60, 0.32], R: [0.80, 0.42], S: [0.50, 0.30], o: [R, Q, S, P]}
          - {P: [0.55, 0.30], Q: [0.88, 0.82], R: [0.66, 0.50], S: [0.76, 0.40], o: [S, P, R, Q]}
        prompt: |
          The table gives correlations between identical (MZ) and fraternal (DZ) twins who were raised together.

          | Trait | MZ | DZ |
          |---|---|---|
          | P | @{fix(P[1], 2)} | @{fix(P[2], 2)} |
          | Q | @{fix(Q[1], 2)} | @{fix(Q[2], 2)} |
          | R | @{fix(R[1], 2)} | @{fix(R[2], 2)} |
          | S | @{fix(S[1], 2)} | @{fix(S[2], 2)} |

          Assume additive genes and equally shared environments. Order the traits by estimated heritability, **highest** first.
        order:
          - text: Trait @{o[1]}
            why: Sharing all alleles instead of half raises its correlation the most.
          - text: Trait @{o[2]}
            why: Its correlations are modest, but the gap between them is the second widest.
          - text: Trait @{o[3]}
            why: Its gap is narrower than that of @{o[2]}.
          - text: Trait @{o[4]}
            why: Fraternal twins are nearly as alike as identical ones, so the likeness comes mostly from a shared environment.
        steps:
          - title: Decide which comparison isolates the genes
            text: |
              Both kinds of twin share a home, so that cancels when their correlations are subtracted. What remains is the effect of sharing the other half of their alleles.
          - title: Double each difference
            text: |
              For P, Q, R and S in turn:
              $$\begin{aligned} 2(@{fix(P[1], 2)} - @{fix(P[2], 2)}) &= @{fix(2 * (P[1] - P[2]), 2)} \\ 2(@{fix(Q[1], 2)} - @{fix(Q[2], 2)}) &= @{fix(2 * (Q[1] - Q[2]), 2)} \\ 2(@{fix(R[1], 2)} - @{fix(R[2], 2)}) &= @{fix(2 * (R[1] - R[2]), 2)} \\ 2(@{fix(S[1], 2)} - @{fix(S[2], 2)}) &= @{fix(2 * (S[1] - S[2]), 2)} \end{aligned}$$
          - title: Rank the estimates
            text: |
              The order is @{o}. Trait @{o[4]} has the most similar twins and yet the lowest heritability.
        takeaway: Heritability shows in the gap between identical and fraternal twins, not in how alike identical twins are.
      - id: next-generation-mean
        title: One generation of selective breeding
        skill: 6
        variants:
          - {what: body mass in a line of mice, u: g, m: 25, s: 30, H: 0.55, h: 0.4}
          - {what: depth of back fat in a herd of pigs, u: mm, m: 20, s: 16, H: 0.7, h: 0.45}
          - {what: shank length in a flock of chickens, u: mm, m: 96, s: 102, H: 0.65, h: 0.5}
        prompt: |
          The mean @{what} is @{m} @{u}. The trait has a broad-sense heritability of @{H} and a narrow-sense heritability of @{h}. Parents that average @{s} @{u} are chosen and mated at random. In an unchanged environment, what mean is expected in their offspring, in @{u}?
        number:
          answer: m + h * (s - m)
          decimals: 1
          slips:
            - value: m + H * (s - m)
              why: That uses the broad-sense value. Combinations of alleles are broken up in breeding, so only the additive part responds.
            - value: s + h * (s - m)
              why: That adds the response to the parents' mean. It is measured from the mean of the whole population.
            - value: h * (s - m)
              why: That is the change in the mean, which must be added to the original @{m} @{u}.
        verify: near((s - answer) / (s - m), 1 - h)
        steps:
          - title: Measure how unusual the parents are
            text: |
              The selection differential is their distance from the population's mean.
              $$S = @{s} - @{m} = @{s - m}$$
          - title: Keep the part that is passed on
            text: |
              Offspring inherit alleles, not whole genotypes, so use the narrow-sense value.
              $$R = @{h} \times @{par(s - m)} = @{h * (s - m)}$$
          - title: Shift the population's mean
            text: |
              The offspring should average $@{m} @{signed(h * (s - m))} = @{m + h * (s - m)}$ @{u}, between the old mean and their parents.
        takeaway: Offspring keep only the fraction h² of their parents' difference from the mean.
      - id: slope-on-fathers
        title: Beaks of fathers and their young
        skill: 5
        kind: chain
        variants:
          - {lo: 9.4, hi: 10.6}
          - {lo: 9.2, hi: 10.8}
          - {lo: 9.6, hi: 10.4}
        let:
          b: round((hi - lo) / 4, 4)
        prompt: |
          Finches mate at random for beak depth, and their chicks are raised by unrelated foster parents. The line is the regression of the grown offspring's mean beak depth on that of their true **father**. The sexes have equal variances. Estimate the narrow-sense heritability.
        figures:
          - alt: A straight line passes through a father's depth of 8 mm with offspring at @{lo} mm, and a father's depth of 12 mm with offspring at @{hi} mm.
            plot: |
              x 7..13 "Father (mm)" step=1
              y 8..12 "Offspring (mm)" step=1
              line 8,@{lo} 12,@{hi} extend
              point 8,@{lo} "(8, @{lo})" below-right
              point 12,@{hi} "(12, @{hi})" above-left
        number:
          answer: 2 * b
          decimals: 2
          slips:
            - value: b
              why: The slope equals the heritability only for the mean of both parents. This graph uses fathers alone.
            - value: b / 2
              why: Using one parent has already halved the slope, so it must be doubled, not halved again.
        verify: near(10 + answer * (mean([12, 10]) - 10), hi)
        steps:
          - title: Find the slope of the line
            text: |
              Use the two marked points.
              $$\frac{@{hi} - @{lo}}{12 - 8} = @{b}$$
          - title: Allow for the unmeasured mothers
            text: |
              With random mating, a father's mate is average on the whole. A father 1 mm above the mean thus gives a midparent only 0.5 mm above it.
          - title: Express the slope per unit of midparent
            text: |
              The offspring gain @{b} mm for that 0.5 mm.
              $$h^2 = \frac{@{b}}{0.5} = @{2 * b}$$
        takeaway: Double the slope on one parent to get the narrow-sense heritability.
      - id: few-rams-many-ewes
        title: Selecting harder in one sex
        skill: 6
        kind: chain
        variants:
          - {nm: 5, sm: 9, nf: 95, sf: 3, A: 8, P: 25}
          - {nm: 4, sm: 8, nf: 76, sf: 2, A: 4, P: 16}
          - {nm: 10, sm: 12, nf: 190, sf: 2, A: 9, P: 36}
        let:
          h: A / P
          S: (sm + sf) / 2
        prompt: |
          In a large flock of sheep, yearling mass has an additive variance of @{A} kg² and a phenotypic variance of @{P} kg² in each sex. A breeder uses @{nm} rams that average @{sm} kg above the male mean, and @{nf} ewes that average @{sf} kg above the female mean. By how much should mean yearling mass rise in their offspring?
        number:
          answer: h * S
          decimals: 2
          unit: kg
          slips:
            - value: h * (nm * sm + nf * sf) / (nm + nf)
              why: That weights the sexes by their numbers. The @{nm} rams supply half of all the lambs' genes.
            - value: h * (sm + sf)
              why: That adds the two differentials. Each parent gives only half of a lamb's genes, so they are averaged.
            - value: S
              why: That is the selection differential. Only its heritable share is passed on.
        verify: 'gamete(d) = d * A / P / 2; near(answer, (sumOf(f(x) = gamete(sm) * nf / nm, 1, nm) + sumOf(g(x) = gamete(sf), 1, nf)) / nf)'
        steps:
          - title: Combine the selection on the two sexes
            text: |
              Every lamb has one father and one mother, so the sexes count equally, whatever their numbers.
              $$S = \frac{@{sm} + @{sf}}{2} = @{S}\ \text{kg}$$
          - title: Find the share that is heritable
            text: |
              That is the additive share of the variance.
              $$h^2 = \frac{@{A}}{@{P}} = @{h}$$
          - title: Predict the response
            text: |
              The lambs keep that share of their parents' advantage.
              $$R = @{h} \times @{S} = @{fix(h * S, 2)}\ \text{kg}$$
        takeaway: A few fathers matter as much as many mothers, so average the two selection differentials.
      - id: generations-to-target
        title: How long to reach a breeding goal
        skill: 6
        kind: chain
        variants:
          - {m0: 400, m1: 460, g: 3, S: 80, S2: 60, T: 560}
          - {m0: 250, m1: 322, g: 4, S: 60, S2: 40, T: 420}
          - {m0: 500, m1: 570, g: 2, S: 100, S2: 80, T: 700}
        let:
          h: (m1 - m0) / (g * S)
          R: round(h * S2, 6)
        prompt: |
          A fish farm selects for harvest mass. In each of @{g} generations, the parents average @{S} g above their own generation's mean, and the mean rises from @{m0} g to @{m1} g in all. From now on, the parents will average only @{S2} g above their generation's mean. If heritability and the environment stay the same, how many **more** generations are needed for the mean to reach at least @{T} g?
        number:
          answer: ceil((T - m1) / R)
          unit: generations
          slips:
            - value: ceil((T - m1) / (h * S))
              why: That keeps the old rate of gain, but weaker selection gives a smaller response.
            - value: ceil((T - m1) / (g * R))
              why: That credits the whole @{m1 - m0} g to one round of selection. It took @{g}.
            - value: ceil((T - m0) / R)
              why: That starts again from @{m0} g. The gains that have been made are kept.
        verify: 'k = root(f(x) = m0 + g * x * S - m1, 0, 1); after(n) = iterate(u(x) = x + k * S2, m1, n); after(answer) >= T and after(answer - 1) < T'
        steps:
          - title: Find the realized heritability
            text: |
              Compare the total response with the total selection over the @{g} generations.
              $$h^2 = \frac{@{m1} - @{m0}}{@{g} \times @{S}} = @{h}$$
          - title: Predict the new gain per generation
            text: |
              The same heritability now acts on a smaller differential.
              $$R = @{h} \times @{S2} = @{R}\ \text{g}$$
          - title: Cover the remaining distance
            text: |
              The mean must rise by another @{T - m1} g.
              $$\frac{@{T - m1}}{@{R}} \approx @{fix((T - m1) / R, 2)}$$
              Generations come whole, so it takes @{ceil((T - m1) / R)}.
        takeaway: Past response divided by past selection gives a heritability that predicts the next few generations.
