skills:
  - Count alleles to find their frequencies
  - Estimate how common carriers are with Hardy-Weinberg proportions
  - Follow an allele through natural selection
  - Work out how migration changes an allele's frequency
  - Calculate the heterozygosity that drift removes
  - Find and use an inbreeding coefficient
lessons:
  - id: counting-alleles
    title: Alleles in a Population
    cards:
      - title: Count gene copies
        text: |
          An allele's **frequency** is its share of all the copies of its gene. For an autosomal gene, a homozygote has two copies of the allele and a heterozygote has one.

          A sample of 30 AA, 10 Aa and 10 aa has 100 copies, so the frequency of A is
          $$p = \frac{2 \times 30 + 10}{100} = 0.7$$
          Counting needs no assumption about mating. For an X-linked gene in a mammal, each male has only one copy.
      - title: Random mating pairs alleles by chance
        text: |
          If alleles with frequencies $p$ and $q$ are paired at random, the genotypes are in **Hardy-Weinberg proportions**.
          $$p^2 + 2pq + q^2 = 1$$
          This lets us estimate what dominance hides. If 1% of a population shows a recessive trait, then $q = \sqrt{0.01} = 0.1$. The carriers make up $2 \times 0.9 \times 0.1 = 0.18$.

          With more alleles, each homozygote is still the square of one frequency, and each heterozygote is twice the product of two.
      - title: Narrow the group to what you know
        text: |
          Hardy-Weinberg proportions describe the whole population. If you know something about a person, drop the genotypes that this rules out, and divide by what remains.

          With $q = 0.1$, the genotypes have frequencies of 0.81, 0.18 and 0.01. Someone who does not show the recessive trait is a carrier with probability
          $$\frac{0.18}{0.81 + 0.18} \approx 0.182$$
    problems:
      - id: three-allele-count
        title: One allele among three
        skill: 1
        variants:
          - {c: [40, 62, 18, 30, 38, 12], al: F, hom: 40, h1: 62, h2: 18, w: [2, 1, 1, 0, 0, 0]}
          - {c: [20, 70, 30, 55, 60, 15], al: M, hom: 55, h1: 70, h2: 60, w: [0, 1, 0, 2, 1, 0]}
          - {c: [90, 120, 64, 50, 56, 20], al: S, hom: 20, h1: 64, h2: 56, w: [0, 0, 1, 0, 1, 2]}
        let:
          N: sum(c)
          k: 2 * hom + h1 + h2
        prompt: |
          Mussels are typed at an autosomal gene with three codominant alleles, F, M and S.

          | Genotype | Mussels |
          |---|---|
          | FF | @{c[1]} |
          | FM | @{c[2]} |
          | FS | @{c[3]} |
          | MM | @{c[4]} |
          | MS | @{c[5]} |
          | SS | @{c[6]} |

          What is the frequency of allele @{al} in this sample?
        number:
          answer: k / (2 * N)
          decimals: 3
          slips:
            - value: (hom + h1 + h2) / N
              why: That is the share of the mussels that carry @{al}, not its share of the gene copies.
            - value: (hom + h1 + h2) / (2 * N)
              why: That counts one copy for each homozygote, which has two.
            - value: sqrt(hom / N)
              why: A square root assumes Hardy-Weinberg proportions. Every genotype is visible here, so the copies can be counted.
        verify: near(answer, (c / sum(c)) * (w / 2))
        steps:
          - title: Count all the copies of the gene
            text: |
              There are @{N} diploid mussels, so there are $2 \times @{N} = @{2 * N}$ copies.
          - title: Count the copies of this allele
            text: |
              It appears twice in its homozygote and once in each of two heterozygotes.
              $$2 \times @{hom} + @{h1} + @{h2} = @{k}$$
          - title: Take its share
            text: |
              The frequency of @{al} is
              $$\frac{@{k}}{@{2 * N}} = @{fix(k / (2 * N), 3)}$$
        takeaway: When every genotype can be seen, count copies instead of taking a square root.
      - id: carriers-from-incidence
        title: Carriers of a rare disorder
        skill: 2
        variants:
          - {N: 2500, r: 50}
          - {N: 10000, r: 100}
          - {N: 625, r: 25}
        let:
          q: 1 / r
        prompt: |
          An autosomal recessive disorder affects 1 in @{commas(N)} newborns in a population that mates at random. What percentage of its newborns are heterozygous carriers?
        choice:
          show: '@{sig(100 * it, 3)}%'
          right: {value: 2 * q * (1 - q)}
          wrong:
            - value: q
              why: That is the frequency of the allele. Each person has two chances to carry it.
            - value: q * (1 - q)
              why: That counts the carriers who got the allele from one particular parent. It can come from either.
            - value: 2 / N * (1 - 1 / N)
              why: That takes 1 in @{commas(N)} as the allele's frequency, but it is the frequency of homozygotes.
        verify: near((answer / 2 + 1 / N)^2, 1 / N)
        steps:
          - title: Work back from the affected newborns
            text: |
              They have two copies of the allele, so their frequency is $q^2$.
              $$q = \sqrt{\frac{1}{@{commas(N)}}} = @{q}$$
          - title: Find the frequency of the normal allele
            text: |
              The two frequencies add to one, so $p = 1 - @{q} = @{1 - q}$.
          - title: Pair one allele of each kind
            text: |
              The recessive allele can come from the egg or from the sperm.
              $$2 \times @{1 - q} \times @{q} = @{sig(200 * q * (1 - q), 3)}\%$$
              Carriers outnumber affected newborns by @{2 * (r - 1)} to 1.
        takeaway: For a rare recessive disorder, the carrier frequency is about twice the square root of the incidence.
      - id: orange-cats
        title: An X-linked allele in a cat colony
        skill: 1
        kind: chain
        variants:
          - {fo: 6, ft: 44, fb: 70, mo: 19, mb: 41}
          - {fo: 4, ft: 30, fb: 66, mo: 16, mb: 84}
          - {fo: 13, ft: 56, fb: 71, mo: 46, mb: 74}
        let:
          F: fo + ft + fb
          M: mo + mb
          k: 2 * fo + ft + mo
        prompt: |
          Orange fur in cats is due to an X-linked allele. Heterozygous females are tortoiseshell. All the cats in this survey are XX or XY.

          | Coat | Females | Males |
          |---|---|---|
          | Orange | @{fo} | @{mo} |
          | Tortoiseshell | @{ft} | 0 |
          | No orange | @{fb} | @{mb} |

          What fraction of all the copies of this gene in the survey are the orange allele? Give a decimal.
        number:
          answer: k / (2 * F + M)
          decimals: 3
          slips:
            - value: (k + mo) / (2 * F + 2 * M)
              why: That gives each male two copies, but he has only one X.
            - value: (fo + ft + mo) / (F + M)
              why: That is the share of the cats with any orange fur, not the share of the X chromosomes.
        verify: near(1 - answer, (2 * fb + ft + mb) / ([fo, ft, fb, mo, mb] * [2, 2, 2, 1, 1]))
        steps:
          - title: Count the X chromosomes
            text: |
              The @{F} females have two each, and the @{M} males have one.
              $$2 \times @{F} + @{M} = @{2 * F + M}$$
          - title: Count those with the orange allele
            text: |
              An orange female has two. A tortoiseshell female and an orange male have one each.
              $$2 \times @{fo} + @{ft} + @{mo} = @{k}$$
          - title: Take their share
            text: |
              Over both sexes, the frequency is
              $$\frac{@{k}}{@{2 * F + M}} = @{fix(k / (2 * F + M), 3)}$$
        takeaway: For an X-linked gene, count two copies for each female and one for each male.
      - id: hidden-o-alleles
        title: Hidden alleles in one blood type
        skill: 2
        kind: chain
        variants:
          - {O: 36, A: 45, B: 13, AB: 6}
          - {O: 49, A: 32, B: 15, AB: 4}
          - {O: 36, A: 28, B: 28, AB: 8}
        let:
          r: round(sqrt(O / 100), 6)
          s: round(sqrt((O + A) / 100), 6)
          p: round(s - r, 6)
        prompt: |
          A population is in Hardy-Weinberg proportions for ABO blood type, where allele O is recessive to both A and B.

          | Type | Share |
          |---|---|
          | O | @{O}% |
          | A | @{A}% |
          | B | @{B}% |
          | AB | @{AB}% |

          What percentage of the people **with type A** carry an O allele?
        number:
          answer: 100 * 2 * p * r / (A / 100)
          decimals: 1
          unit: '%'
          slips:
            - value: 200 * p * r
              why: That is the AO share of the whole population, not of those with type A.
            - value: 200 / 3
              why: Two thirds holds among the offspring of two heterozygotes. In a population, the share depends on the allele frequencies.
            - value: 100 * 2 * r / (1 + r)
              why: That takes every allele that is not O to be A. Some of them are B.
        verify: 'a = sqrt(A / 100 * (1 - answer / 100)); near(2 * a * (1 - a - sqrt(O / 100)), AB / 100)'
        steps:
          - title: Start with the type that has only one genotype
            text: |
              Type O is OO, so allele O has the frequency $r = \sqrt{@{O / 100}} = @{r}$.
          - title: Find the frequency of allele A
            text: |
              Call it $p$. Types A and O together are AA, AO and OO, which add up to $(p + r)^2$.
              $$p + r = \sqrt{@{A / 100} + @{O / 100}} = @{s}$$
              So $p = @{s} - @{r} = @{p}$.
          - title: Take the heterozygotes' share of the type
            text: |
              AO has the frequency $2pr$, out of the @{A / 100} who have type A.
              $$\frac{2 \times @{p} \times @{r}}{@{A / 100}} \approx @{fix(100 * 2 * p * r / (A / 100), 1)}\%$$
        takeaway: With three alleles, start from the recessive homozygote and then add one allele at a time.
      - id: risk-after-screening
        title: After a negative carrier test
        skill: 2
        kind: chain
        variants:
          - {N: 2500, d: 75}
          - {N: 1600, d: 90}
          - {N: 10000, d: 90}
        let:
          q: 1 / sqrt(N)
          p: 1 - q
          u: round(q * (100 - d) / 100, 8)
        prompt: |
          An autosomal recessive disorder affects 1 in @{commas(N)} people in a population with Hardy-Weinberg proportions. A DNA test recognizes variants that make up @{d}% of all the disease alleles, and misses the rest. An unaffected woman with no known family history tests negative. Her chance of being a carrier is now about 1 in how many?
        number:
          answer: 1 + p / (2 * u)
          decimals: 0
          tolerance: 5%
          slips:
            - value: 1 + p / (2 * q)
              why: That is her risk before the test, which has now ruled out most of the disease alleles.
            - value: 100 / (100 - d)
              why: That is the chance that a carrier tests negative, not the chance that someone who tests negative is a carrier.
            - value: 1 / u
              why: That is the frequency of the missed alleles. She has two copies of the gene, and either could be one.
        verify: 'c = binomialPmf(1, 2, N^(-0.5)) * (1 - d / 100); near(1 / answer, c / (c + binomialPmf(0, 2, N^(-0.5))))'
        steps:
          - title: Find the allele frequencies
            text: |
              The incidence is $q^2$, so all the disease alleles together have
              $$q = \sqrt{\frac{1}{@{commas(N)}}} = @{q}$$
              The normal allele has $p = @{p}$.
          - title: Keep only the alleles that the test misses
            text: |
              They are @{100 - d}% of the disease alleles.
              $$u = @{(100 - d) / 100} \times @{q} = @{u}$$
          - title: Compare the two genotypes that she could have
            text: |
              She is either a noncarrier, with frequency $p^2$, or a missed carrier, with frequency $2pu$.
              $$\frac{p^2}{2pu} = \frac{@{p}}{2 \times @{u}} = @{round(p / (2 * u))}$$
              With @{round(p / (2 * u))} noncarriers for each carrier, her risk is 1 in @{round(1 + p / (2 * u))}.
        takeaway: A negative test multiplies a small carrier risk by roughly the share of disease alleles that it misses.
  - id: selection-and-migration
    title: Selection and Migration
    cards:
      - title: Weight each genotype by its fitness
        text: |
          A genotype's **relative fitness** is its success compared with the best genotype's. Multiply each Hardy-Weinberg frequency by its fitness, then count alleles among what remains.

          With $q = 0.5$ and fitnesses of 1, 1 and 0.2, the genotypes AA, Aa and aa leave 0.25, 0.5 and 0.05. Their total, 0.8, is the **mean fitness**. Half of a heterozygote's alleles are a, so its new frequency is
          $$\frac{0.25 + 0.05}{0.8} = 0.375$$
      - title: The heterozygote decides the ending
        text: |
          A rare allele is found almost only in heterozygotes. So it spreads if Aa is fitter than the common homozygote, and declines if Aa is less fit.

          If the heterozygote is best of all, each allele increases when rare, and both are kept. If it is worst of all, whichever allele is too rare is lost. A harmful recessive allele fades ever more slowly, because its last copies are hidden in healthy carriers.
      - title: Migration is a weighted average
        text: |
          Let $m$ be the share of a population's breeders that are new migrants. If an allele has frequency $p$ in the residents and $p_m$ in the migrants, its new frequency is
          $$(1 - m)p + m\,p_m$$
          With $m = 0.1$, $p = 0.2$ and $p_m = 0.7$, that is $0.18 + 0.07 = 0.25$.

          The gap from the source has gone from 0.5 to 0.45. Each generation of steady migration multiplies it by $1 - m$ again.
    problems:
      - id: stocking-a-lake
        title: Hatchery fish join a wild stock
        skill: 4
        variants:
          - {N: 800, M: 200, p: 0.1, pm: 0.6}
          - {N: 450, M: 150, p: 0.8, pm: 0.2}
          - {N: 1400, M: 600, p: 0.25, pm: 0.75}
        let:
          m: M / (N + M)
        prompt: |
          A lake has @{N} adult trout, in which an allele has a frequency of @{p}. Managers add @{M} adults from a hatchery, in which its frequency is @{pm}. If all the fish breed equally well, what is its expected frequency in the next generation?
        number:
          answer: (1 - m) * p + m * pm
          decimals: 3
          slips:
            - value: (p + pm) / 2
              why: That gives the two groups equal weight, but there are more wild fish.
            - value: p + M / N * (pm - p)
              why: That divides the newcomers by the wild fish alone. They are a share of all @{N + M} breeders.
        verify: near(answer * 2 * (N + M), 2 * N * p + 2 * M * pm)
        steps:
          - title: Find the newcomers' share of the breeders
            text: |
              They are part of the enlarged population.
              $$m = \frac{@{M}}{@{N} + @{M}} = @{m}$$
          - title: Weight each group's frequency by its share
            text: |
              Each fish contributes equally to the gene pool.
              $$@{1 - m}(@{p}) + @{m}(@{pm}) = @{fix((1 - m) * p + m * pm, 3)}$$
          - title: Carry the result into the offspring
            text: |
              Mating only rearranges alleles into new genotypes, so the frequency stays at @{fix((1 - m) * p + m * pm, 3)}.
        takeaway: The migration rate is the migrants' share of the population after they arrive.
      - id: four-fitness-patterns
        title: Where selection ends up
        skill: 3
        prompt: |
          Each list gives the fitnesses of AA, Aa and aa, in that order, in a huge population that mates at random. Both alleles are present at the start. Match each list to the long-term fate of allele a.
        match:
          - left: 1.0, 1.0, 0.6
            right: It declines, ever more slowly
            why: Selection sees it only in homozygotes, which become very scarce.
          - left: 0.8, 1.0, 0.3
            right: It settles at a stable value between 0 and 1
            why: The heterozygote beats both homozygotes, so each allele gains when it is rare.
          - left: 0.6, 0.8, 1.0
            right: It takes over from any start
            why: Every extra copy of a raises fitness.
          - left: 1.0, 0.7, 1.0
            right: It is lost or fixed, depending on its start
            why: The rarer allele is more often in the unfit heterozygote, so it gets rarer still.
        steps:
          - title: Ask whether the allele can spread when it is rare
            text: |
              A rare a is nearly always in Aa, competing with AA. It gains where those have fitnesses of 1.0 against 0.8, or 0.8 against 0.6.
          - title: In those two cases, ask whether it can finish the job
            text: |
              When a is common, aa competes with Aa. With aa at 1.0 it goes on to fixation, but with aa at 0.3 it is pushed back to a balance.
          - title: Separate the two cases in which it cannot invade
            text: |
              With only aa harmed, a always declines, but is sheltered in carriers. With only Aa harmed, the rarer allele loses, so a wins if it starts above one half.
        takeaway: To find where selection leads, ask whether each allele increases when it is rare.
      - id: one-round-of-selection
        title: An allele after one season
        skill: 3
        variants:
          - {q: 0.4, s: [80, 60, 20]}
          - {q: 0.2, s: [30, 45, 60]}
          - {q: 0.3, s: [72, 90, 18]}
        let:
          p: round(1 - q, 4)
          g: round([p^2, 2 * p * q, q^2] * 1000)
          k: g .* s / 100
          T: sum(k)
        prompt: |
          Beetle eggs are in Hardy-Weinberg proportions, with allele a at a frequency of @{q}.

          | Genotype | Survive to breed |
          |---|---|
          | AA | @{s[1]}% |
          | Aa | @{s[2]}% |
          | aa | @{s[3]}% |

          All survivors are equally fertile. What is the frequency of a in the next generation of eggs?
        number:
          answer: (k[2] / 2 + k[3]) / T
          decimals: 3
          slips:
            - value: (k[2] / 2 + k[3]) / 1000
              why: That divides by the original number of gene copies. Only those in the survivors form the new gene pool.
            - value: sqrt(k[3] / T)
              why: A square root assumes Hardy-Weinberg proportions, which selection has just disturbed.
            - value: (k[2] + k[3]) / T
              why: That is the share of the survivors that carry a. Only half of a heterozygote's copies are a.
        verify: near(answer / (1 - answer), q / (1 - q) * ((1 - q) * s[2] + q * s[3]) / ((1 - q) * s[1] + q * s[2]))
        steps:
          - title: Find the genotypes before selection
            text: |
              With $p = @{p}$ and $q = @{q}$, the proportions $p^2$, $2pq$ and $q^2$ give @{g[1]} AA, @{g[2]} Aa and @{g[3]} aa for every 1000 eggs.
          - title: Apply each genotype's survival
            text: |
              $$\begin{aligned} @{g[1]} \times @{s[1] / 100} &= @{k[1]} \\ @{g[2]} \times @{s[2] / 100} &= @{k[2]} \\ @{g[3]} \times @{s[3] / 100} &= @{k[3]} \end{aligned}$$
              On average, @{T} of the 1000 live to breed.
          - title: Count alleles among the survivors
            text: |
              Each Aa has one copy of a and each aa has two. Their gametes carry this frequency into the eggs.
              $$\frac{@{k[2]} + 2 \times @{k[3]}}{2 \times @{T}} \approx @{fix((k[2] / 2 + k[3]) / T, 3)}$$
        takeaway: After selection, count alleles among the survivors and divide by the survivors' total.
      - id: migration-rate-from-change
        title: How much gene flow there has been
        skill: 4
        kind: chain
        variants:
          - {src: 0.8, a: 0.2, b: 0.5, t: 5}
          - {src: 0.1, a: 0.9, b: 0.3, t: 8}
          - {src: 0.6, a: 0.1, b: 0.4, t: 10}
        let:
          g0: round(abs(a - src), 4)
          g1: round(abs(b - src), 4)
          left: round(g1 / g0, 6)
          k: left^(1 / t)
        prompt: |
          An allele stays at a frequency of @{src} in a mainland population of voles. After a causeway is built, its frequency on a nearby island goes from @{a} to @{b} in @{t} generations. Ignore selection, mutation and drift. What constant percentage of the island's breeders were new migrants in each generation?
        number:
          answer: 100 * (1 - k)
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * (1 - left) / t
              why: That closes the gap by equal amounts. Each generation closes the same fraction of a shrinking gap.
            - value: 100 * (1 - left)
              why: That is the mainland's total contribution after all @{t} generations.
            - value: 100 * abs(b - a) / t
              why: That is the average change in the allele's frequency, not the share of the breeders that migrated.
        verify: near(iterate(f(x) = (1 - answer / 100) * x + answer / 100 * src, a, t), b)
        steps:
          - title: Measure the island against the mainland
            text: |
              Migration acts on the gap between them. It was @{g0} and is now @{g1}, so $@{g1}/@{g0} = @{left}$ of it remains.
          - title: Relate that to one generation
            text: |
              Replacing a share $m$ of the breeders multiplies the gap by $1 - m$ each time.
              $$(1 - m)^@{t} = @{left}$$
          - title: Undo the power
            text: |
              Take the @{ordinal(t)} root of both sides.
              $$1 - m = @{left}^{1/@{t}} \approx @{fix(k, 4)}$$
              So migrants were about @{fix(100 * (1 - k), 1)}% of the breeders.
        takeaway: Steady migration shrinks the gap between two populations by the same factor in every generation.
      - id: pollen-against-selection
        title: Grass on a mine's waste heap
        skill: 3
        kind: chain
        variants:
          - {q: 0.25, m: 40, src: 0.9}
          - {q: 0.6, m: 20, src: 0.95}
          - {q: 0.25, m: 60, src: 1}
        let:
          s: round(q / (1 + q), 6)
          het: round(2 * q * (1 - q), 6)
          pol: round((1 - m / 100) * s + m / 100 * src, 6)
        prompt: |
          Grass seed is sown on toxic mine waste. It is in Hardy-Weinberg proportions, with allele t at a frequency of @{q}. All tt seedlings die, while TT and Tt do equally well. When the survivors flower, @{m}% of the pollen that fertilizes them blows in from a pasture, where t has a frequency of @{src}. The rest is from the survivors. What is the frequency of t in the seeds that they set?
        number:
          answer: (s + pol) / 2
          decimals: 3
          slips:
            - value: pol
              why: That is its frequency in the pollen. The eggs all come from the survivors, and supply half of the genes.
            - value: q + m / 200 * (src - q)
              why: That leaves out selection. The tt plants die before they flower.
            - value: m / 200 * src
              why: That removes every local t allele, but those in heterozygotes survive.
        verify: 'c = binomialPmf(1, 2, q) / binomialCdf(1, 2, q); near(2 * answer, (1 - m / 100) * c + m / 100 * (c / 2 + src))'
        steps:
          - title: Find the frequency among the survivors
            text: |
              The seed was @{round((1 - q)^2, 6)} TT and @{het} Tt, and the rest dies. Half of the heterozygotes' alleles are t.
              $$\frac{@{het}/2}{@{round((1 - q)^2, 6)} + @{het}} = @{s}$$
          - title: Mix the two sources of pollen
            text: |
              Local pollen has the survivors' frequency, and the rest has the pasture's.
              $$@{1 - m / 100}(@{s}) + @{m / 100}(@{src}) = @{pol}$$
          - title: Join the pollen with the eggs
            text: |
              Every seed has one allele from a local egg and one from the pollen.
              $$\frac{@{s} + @{pol}}{2} = @{round((s + pol) / 2, 6)}$$
        takeaway: Gene flow can keep a harmful allele common, and migrant pollen counts for half as much as migrant plants.
  - id: small-populations
    title: Drift and Inbreeding
    cards:
      - title: Chance removes variation
        text: |
          Each generation is a random sample of the last one's alleles, so frequencies wander and alleles are lost. This is **genetic drift**. In an ideal population of $N$ diploids, the expected heterozygosity falls by the fraction $1/(2N)$ in each generation.
          $$H_t = H_0\left(1 - \frac{1}{2N}\right)^t$$
          With $N = 5$, two generations keep $0.9^2 = 0.81$ of it. If the size changes, multiply each generation's own factor. Growing again does not bring lost variation back.
      - title: The size that counts
        text: |
          The **effective size**, $N_e$, is the size of an ideal population that would drift equally fast. Half of all genes come from fathers, so a shortage of either sex is a bottleneck. With $N_m$ breeding males and $N_f$ breeding females,
          $$N_e = \frac{4N_mN_f}{N_m + N_f}$$
          For 10 males and 90 females this is $3600/100 = 36$. Use $N_e$ in place of $N$ to predict the loss of heterozygosity.
      - title: Count the loops in a pedigree
        text: |
          The **inbreeding coefficient**, $F$, is the chance that an individual's two alleles are copies of one ancestral allele. Trace each path from one parent up to a common ancestor and down to the other parent, visiting nobody twice. A path through $n$ individuals, including both parents, adds $(1/2)^n$ if that ancestor is not inbred.

          For full siblings C and D, the paths are CAD and CBD, so $F = 2(1/2)^3 = 1/4$.

          A recessive allele of frequency $q$ is then homozygous with probability $Fq + (1 - F)q^2$.
        figures:
          - alt: A and B are the parents of both C and D, who are the parents of X.
            graph: |
              digraph {
                node [shape=circle]; ranksep=0.25; nodesep=0.6
                A -> C; A -> D; B -> C; B -> D; C -> X; D -> X
              }
    problems:
      - id: heterozygosity-in-a-zoo
        title: Variation left in a captive herd
        skill: 5
        variants:
          - {N: 10, t: 8, H: 0.6}
          - {N: 25, t: 20, H: 0.5}
          - {N: 20, t: 12, H: 0.72}
        let:
          k: 1 - 1 / (2 * N)
        prompt: |
          A captive herd of antelope is kept at an effective size of @{N}. Its mean heterozygosity at neutral markers is now @{H}. With no mutation or new animals, what is it expected to be after @{t} generations?
        number:
          answer: H * k^t
          decimals: 3
          slips:
            - value: H * (1 - 1 / N)^t
              why: That samples @{N} gene copies. A diploid population has @{2 * N}.
            - value: H * (1 - t / (2 * N))
              why: That removes the same amount every generation. Each removes the same fraction of what is left.
            - value: k^t
              why: That is the fraction that is kept. It must be applied to the starting value of @{H}.
        verify: near(1 - answer, iterate(f(x) = 1 / (2 * N) + (2 * N - 1) / (2 * N) * x, 1 - H, t))
        steps:
          - title: Find the share that one generation keeps
            text: |
              Each generation is drawn from @{2 * N} gene copies, so two alleles come from the same copy one time in @{2 * N}.
              $$1 - \frac{1}{@{2 * N}} = @{k}$$
          - title: Repeat for every generation
            text: |
              Each loss is a share of what remains, so the factors multiply.
              $$@{k}^@{t} \approx @{fix(k^t, 4)}$$
          - title: Apply that to the starting value
            text: |
              The expected heterozygosity is
              $$@{H} \times @{fix(k^t, 4)} \approx @{fix(H * k^t, 3)}$$
        takeaway: Drift removes a fixed fraction of the remaining heterozygosity in every generation.
      - id: f-from-a-pedigree
        title: The inbreeding of one foal
        skill: 6
        variants:
          - {edges: 'A -> C; A -> D; B -> C; B -> D; D -> E; C -> X; E -> X', say: 'A and B are the parents of both C and D. D is a parent of E. C and E are the parents of X.', anc: 'Its parents, C and E, both descend from A and from B.', paths: 'The paths are CADE and CBDE, with 4 horses in each.', k: 2, n: 4, sire: [0, 0, 1, 1, 4], dam: [0, 0, 2, 2, 0], of: [3, 5]}
          - {edges: 'A -> B; A -> C; B -> D; C -> E; D -> X; E -> X', say: 'A is a parent of both B and C. B is a parent of D, and C of E. D and E are the parents of X.', anc: 'Its parents, D and E, have only A as a common ancestor.', paths: 'The only path is DBACE, with 5 horses.', k: 1, n: 5, sire: [0, 1, 1, 2, 3], dam: [0, 0, 0, 0, 0], of: [4, 5]}
          - {edges: 'A -> B; A -> C; C -> D; B -> X; D -> X', say: 'A is a parent of both B and C. C is a parent of D. B and D are the parents of X.', anc: 'Its parents, B and D, have only A as a common ancestor.', paths: 'The only path is BACD, with 4 horses.', k: 1, n: 4, sire: [0, 1, 1, 3], dam: [0, 0, 0, 0], of: [2, 4]}
        prompt: |
          In this pedigree of horses, each arrow runs from a parent to its offspring. Parents that are not shown are unrelated, and no horse in the top row is inbred. What is the inbreeding coefficient of foal X?
        figures:
          - alt: '@{say}'
            graph: |
              digraph {
                node [shape=circle]; ranksep=0.22; nodesep=0.6
                @{edges}
                X [color=orange]
              }
        choice:
          show: '$@{frac(it)}$'
          right: {value: k / 2^n}
          wrong:
            - value: 2 * k / 2^n
              why: That counts the links between the parents, which gives their relatedness. Count the horses in the path.
            - value: k / 2^(n + 1)
              why: '@{k == 2 ? "That follows only one of the two common ancestors, or counts X as part of each path." : "That counts X as part of the path, which runs only from one parent to the other."}'
            - value: 4 * k / 2^n
              why: That leaves the foal's two parents out of the path. Each of them passes on the allele only half of the time.
        verify: 'kin(a, b) = min(a, b) == 0 ? 0 : a == b ? 0.5 : (kin(min(a, b), sire[max(a, b)]) + kin(min(a, b), dam[max(a, b)])) / 2; near(answer, kin(of[1], of[2]))'
        steps:
          - title: Find the ancestors on both sides of the foal
            text: |
              @{anc}
          - title: Trace each path from one parent to the other
            text: |
              A path goes up to a common ancestor and down again, without X. @{paths}
          - title: Turn the paths into a probability
            text: |
              The ancestor must give the same allele to both lines, and every other horse in the path must pass it on. Each has an even chance.
              $$F = @{k == 2 ? "2 \times" : ""} \left(\frac12\right)^@{n} = @{frac(k / 2^n)}$$
        takeaway: Each path through a common ancestor adds one half raised to the number of individuals in it.
      - id: rank-the-histories
        title: Four populations over three generations
        skill: 5
        kind: chain
        prompt: |
          Four populations start with the same heterozygosity. Each list gives one population's effective size in three successive generations. Order them by the heterozygosity that they are expected to keep, **most** first.
        order:
          - text: 50, 50, 50
            why: It loses 1% three times, and keeps about 97%.
          - text: 100, 100, 10
            why: Its one generation of 10 costs 5%, so it keeps about 94%.
          - text: 20, 20, 20
            why: It loses 2.5% three times, and keeps about 93%.
          - text: 500, 5, 500
            why: Its one generation of 5 costs 10%, which growing again cannot undo.
        verify: 'keep(v) = prod(1 - 0.5 ./ v); keep([50, 50, 50]) > keep([100, 100, 10]) and keep([100, 100, 10]) > keep([20, 20, 20]) and keep([20, 20, 20]) > keep([500, 5, 500])'
        steps:
          - title: Give each generation its own factor
            text: |
              A generation of size $N$ keeps $1 - 1/(2N)$ of the heterozygosity. For the steady sizes of 50 and 20:
              $$\begin{aligned} 0.99^3 &\approx 0.970 \\ 0.975^3 &\approx 0.927 \end{aligned}$$
          - title: Multiply through the changing sizes
            text: |
              For the populations that dip to 10 and to 5:
              $$\begin{aligned} 0.995^2 \times 0.95 &\approx 0.941 \\ 0.999^2 \times 0.9 &\approx 0.898 \end{aligned}$$
          - title: Compare the four products
            text: |
              They fall in the order 0.970, 0.941, 0.927 and 0.898. The population with the largest average size keeps the least.
        takeaway: The loss of variation is governed by a population's smallest generations, not by its average size.
      - id: few-breeding-males
        title: A herd with few fathers
        skill: 5
        kind: chain
        variants:
          - {m: 5, w: 45, t: 10}
          - {m: 4, w: 60, t: 6}
          - {m: 10, w: 40, t: 12}
        let:
          Ne: 4 * m * w / (m + w)
          k: (1 - 1 / (2 * Ne))^t
        prompt: |
          In each generation of a closed herd of goats, @{m} males and @{w} females breed, with mates and replacements chosen at random. Ignoring mutation, about what percentage of the herd's heterozygosity is expected to be **lost** in @{t} generations?
        number:
          answer: 100 * (1 - k)
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * (1 - (1 - 1 / (2 * (m + w)))^t)
              why: That uses the head count of @{m + w}, but half of all the genes pass through only @{m} males.
            - value: 100 * k
              why: That is the share that is kept.
            - value: 100 * t / (2 * Ne)
              why: That adds up equal losses, but each generation loses a share of a smaller amount.
        verify: 'same = 0.25 / (2 * m) + 0.25 / (2 * w); near(answer / 100, iterate(f(x) = same + (1 - same) * x, 0, t))'
        steps:
          - title: Allow for the unequal numbers of the sexes
            text: |
              The few males supply half of the genes, so the herd drifts like a smaller one.
              $$N_e = \frac{4 \times @{m} \times @{w}}{@{m} + @{w}} = @{Ne}$$
          - title: Find the share that is kept
            text: |
              Each generation loses one part in $2N_e = @{2 * Ne}$.
              $$\left(1 - \frac{1}{@{2 * Ne}}\right)^@{t} \approx @{fix(k, 3)}$$
          - title: Convert that into the loss
            text: |
              The rest is gone.
              $$1 - @{fix(k, 3)} = @{fix(100 * (1 - k), 1)}\%$$
        takeaway: The rarer sex sets the pace of drift, however many there are of the other.
      - id: double-cousins
        title: Cousins on both sides
        skill: 6
        kind: chain
        variants:
          - {N: 10000}
          - {N: 40000}
          - {N: 2500}
        let:
          q: 1 / sqrt(N)
        prompt: |
          Two brothers, E and G, marry two sisters, H and J. The cousins K and L, one from each marriage, have a child, X. Each arrow runs from parent to child, and the four founders are unrelated and not inbred. An autosomal recessive disorder affects 1 in @{commas(N)} children of unrelated parents. How many **times** as likely is X to have it?
        figures:
          - alt: A and B are the parents of E and G. C and D are the parents of H and J. E and H are the parents of K, and G and J are the parents of L. K and L are the parents of X.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                A [pos="0,2.1!"]; B [pos="0.9,2.1!"]; C [pos="1.9,2.1!"]; D [pos="2.8,2.1!"]
                E [pos="0,1.35!"]; G [pos="0.9,1.35!"]; H [pos="1.9,1.35!"]; J [pos="2.8,1.35!"]
                K [pos="0.7,0.55!"]; L [pos="2.1,0.55!"]; X [pos="1.4,0!", color=orange]
                {A B} -> {E G}; {C D} -> {H J}; {E H} -> K; {G J} -> L; {K L} -> X
              }
        number:
          answer: 1 / (8 * q) + 7 / 8
          decimals: 1
          unit: times
          slips:
            - value: 1 / (16 * q) + 15 / 16
              why: That is for ordinary first cousins, who share two grandparents. K and L share all four.
            - value: 1 / (8 * q)
              why: That counts only alleles that are identical by descent. X can also get two unrelated copies.
            - value: 1 / (4 * q) + 3 / 4
              why: That uses the parents' relatedness of 1/4. The child's inbreeding coefficient is half of that.
        run:
          python: |
            par = dict(E="AB", G="AB", H="CD", J="CD", K="EH", L="GJ")
            def both(a, b, q):
                # The chance that a gamete from a and one from b both carry the allele.
                if a == b:
                    return (q + (both(*par[a], q) if a in par else q * q)) / 2
                a, b = sorted((a, b))
                return sum(both(a, p, q) for p in par[b]) / 2 if b in par else q * q
            print(round(both("K", "L", @{N} ** -0.5) * @{N}, 9))
        steps:
          - title: Find the child's inbreeding coefficient
            text: |
              Each of the four founders gives one path of five people, such as KEAGL.
              $$F = 4\left(\frac12\right)^5 = \frac18$$
          - title: Find the allele's frequency
            text: |
              With unrelated parents, the risk is $q^2$.
              $$q = \sqrt{\frac{1}{@{commas(N)}}} = @{q}$$
          - title: Write the risk for an inbred child
            text: |
              With probability $F$, its two alleles are copies of one, which is harmful with probability $q$. Otherwise they are independent.
              $$\text{risk} = Fq + (1 - F)q^2$$
          - title: Compare with the usual risk
            text: |
              Dividing by $q^2$ leaves $F/q + (1 - F)$.
              $$\frac{0.125}{@{q}} + 0.875 \approx @{fix(1 / (8 * q) + 7 / 8, 1)}$$
        takeaway: The rarer a recessive allele is, the more inbreeding multiplies the risk of its disorder.
