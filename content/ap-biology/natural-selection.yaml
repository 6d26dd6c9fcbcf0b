skills:
  - Predict how natural or artificial selection shifts a population's traits
  - Explain how drift, gene flow and mutation change diversity and resilience
  - Calculate allele and genotype frequencies, and test for Hardy-Weinberg equilibrium
  - Weigh fossil, molecular and chemical evidence for common ancestry and life's origin
  - Infer relationships from a tree, a character table or sequence data
  - Identify the isolating mechanism and the mode of speciation in a case
lessons:
  - id: selection-and-chance
    title: Selection and Chance
    cards:
      - title: What selection needs
        text: |
          Natural selection changes a population when individuals **vary**, the variation is **heritable**, and some variants leave more offspring. **Fitness** is that reproductive success, not strength or long life. In artificial selection, people choose who breeds.

          Variation comes from mutation, which is random with respect to need. The environment does not create useful variants. It only sorts among those that exist, so a population with no heritable variation cannot respond.
      - title: Three shapes of selection
        text: |
          **Directional** selection favors one extreme and moves the mean. **Stabilizing** selection favors the middle and narrows the spread. **Disruptive** selection favors both extremes and widens it.

          In the graph, a drought has left mostly large, hard seeds. Birds with deep beaks survived best, so the next generation's curve lies to the right. No bird's beak changed: only the mix of birds did.
        figures:
          - alt: Two bell curves of beak depth. The dashed curve for the next generation is shifted toward deeper beaks.
            plot: |
              x 6..14 "Beak depth (mm)" step=2
              y 0..13 "Birds" bare
              axes height=120
              fn 10*exp(-(x - 9)^2/2) "Before" at=8
              fn 10*exp(-(x - 10.3)^2/2) "After" dashed at=11.3
      - title: Change without adaptation
        text: |
          **Genetic drift** is change in allele frequencies by the luck of who breeds. It is strongest in small populations, such as the survivors of a **bottleneck** or a few **founders**. It has no preferred direction, and it loses alleles, leaving less variation to meet a new threat.

          **Gene flow** brings in alleles from elsewhere and makes populations more alike. To mix two groups, count allele copies. Adding 30 copies in 40 to 10 copies in 160 gives a frequency of
          $$\frac{30 + 10}{40 + 160} = 0.20$$
    problems:
      - id: four-mechanisms
        title: Four causes of change
        skill: 2
        prompt: |
          Allele frequencies change in four plant populations. Match each case to its cause.
        match:
          - left: A mudslide happens to spare six plants
            right: Genetic drift
            why: The survivors are a small, chance sample of the old gene pool.
          - left: Pollen blows in from another valley
            right: Gene flow
            why: Alleles move between populations in gametes, even when no plant moves.
          - left: Beetles eat more of the hairless plants
            right: Natural selection
            why: Survival depends on a heritable trait.
          - left: A base is miscopied as an egg forms
            right: Mutation
            why: It is the only one of the four that makes an allele that did not exist before.
        steps:
          - title: Separate the cases that add alleles
            text: |
              Pollen brings existing alleles from another population, which is gene flow. A copying error makes a new one, which is mutation.
          - title: Look at the cases that remove plants
            text: |
              Both the mudslide and the beetles kill, so ask whether a plant's own traits affected its fate.
          - title: Tell luck from advantage
            text: |
              Hairs protect against beetles, so that is selection. The mudslide spared plants at random, so that is drift through a bottleneck.
        takeaway: Deaths cause selection when they depend on a heritable trait, and drift when they do not.
      - id: fittest-form
        title: Which form leaves the most young
        skill: 1
        variants:
          - {s: [60, 40, 20, 50], k: [5, 10, 15, 6], key: Q}
          - {s: [30, 80, 50, 10], k: [10, 4, 9, 25], key: R}
          - {s: [70, 20, 50, 40], k: [4, 16, 7, 11], key: S}
        prompt: |
          Four heritable forms of a small fish are equally common at hatching. Each fish breeds once, at a year old, and then dies.

          | Form | Survive to breed | Young per breeder |
          |---|---|---|
          | P | @{s[1]}% | @{k[1]} |
          | Q | @{s[2]}% | @{k[2]} |
          | R | @{s[3]}% | @{k[3]} |
          | S | @{s[4]}% | @{k[4]} |

          Which form has the greatest fitness?
        choice:
          pick: key
          shuffle: false
          options:
            - id: P
              text: Form P
              why: Survival counts only through the young that follow. A hatchling of P leaves just @{s[1] * k[1] / 100} on average.
            - id: Q
              text: Form Q
              why: Q leads in one column but trails in the other, so a hatchling leaves just @{s[2] * k[2] / 100} young on average.
            - id: R
              text: Form R
              why: Neither column decides it alone. Taken together, a hatchling of R leaves just @{s[3] * k[3] / 100} young on average.
            - id: S
              text: Form S
              why: With survival and brood size combined, a hatchling of S leaves just @{s[4] * k[4] / 100} young.
        verify: 'j = answer == "P" ? 1 : answer == "Q" ? 2 : answer == "R" ? 3 : 4; countOf(f(x) = s[x] * k[x] >= s[j] * k[j], 1, 4) == 1'
        steps:
          - title: Decide what fitness measures
            text: |
              It is the number of offspring that an average hatchling goes on to leave. A fish that dies young leaves none.
          - title: Combine survival with reproduction
            text: |
              Multiply the chance of breeding by the size of the brood.
              $$\begin{aligned} w_P &= @{s[1] / 100} \times @{k[1]} = @{s[1] * k[1] / 100} \\ w_Q &= @{s[2] / 100} \times @{k[2]} = @{s[2] * k[2] / 100} \\ w_R &= @{s[3] / 100} \times @{k[3]} = @{s[3] * k[3] / 100} \\ w_S &= @{s[4] / 100} \times @{k[4]} = @{s[4] * k[4] / 100} \end{aligned}$$
          - title: Compare the forms
            text: |
              Form @{key} contributes most to the next generation, although it is neither the best survivor nor the most fertile.
        takeaway: Fitness combines surviving and reproducing, so the best at either alone may not win.
      - id: survival-curve
        title: From survival to a new distribution
        skill: 1
        variants:
          - {f: '10 + 70*exp(-((x - 20)/5)^2)', shape: 'highest near 20 mm and low at both extremes', key: stab, who: 'Snails near the mean survive best, and both tails are trimmed equally.', res: 'The mean stays near 20 mm while the spread narrows. This is stabilizing selection.'}
          - {f: '80 - 65*exp(-((x - 20)/5)^2)', shape: 'lowest near 20 mm and high at both extremes', key: disr, who: 'Snails near the mean survive worst, and the two extremes do equally well.', res: 'The extremes balance, so the mean stays near 20 mm while the spread widens. This is disruptive selection.'}
          - {f: '10 + 70*exp(-((x - 27)/7)^2)', shape: 'low for small shells and highest near 27 mm', key: dir, who: 'The best size lies well above the mean, so larger snails survive better across almost the whole population.', res: 'The mean moves up toward 27 mm. This is directional selection.'}
        prompt: |
          Shell width in a snail population is highly heritable, with a bell-shaped distribution around a mean of 20 mm. New predators arrive. The graph shows the percentage of snails of each width that now survive to breed. What is expected over the next few generations?
        figures:
          - alt: Survival is @{shape}.
            plot: |
              x 10..30 "Shell width (mm)" step=5
              y 0..100 "Survival (%)" step=25
              axes height=130
              fn @{f}
        choice:
          pick: key
          options:
            - id: stab
              text: A similar mean, with less variation
              why: That needs survival to peak at the present mean of 20 mm.
            - id: disr
              text: A similar mean, with more variation
              why: That needs both extremes to survive better than the middle.
            - id: dir
              text: A clear increase in the mean
              why: That needs wide shells to do better than narrow ones, but the curve is symmetrical about the mean.
            - id: none
              text: No change in the mean or variation
              why: That would need survival to be the same at every width. The graph shows survival, not the number of snails.
        steps:
          - title: Place the present population on the graph
            text: |
              Most snails are near 20 mm, with fewer toward each side. Survival is @{shape}.
          - title: See who becomes a parent
            text: |
              @{who}
          - title: Pass the trait to the offspring
            text: |
              Width is heritable, so offspring resemble the survivors. @{res}
        takeaway: Compare where fitness peaks with where the population's mean lies now.
      - id: island-immigrants
        title: An allele after immigration
        skill: 2
        variants:
          - {n: 160, p: 0.20, m: 40, q: 0.70}
          - {n: 90, p: 0.10, m: 30, q: 0.50}
          - {n: 180, p: 0.80, m: 20, q: 0.30}
        let:
          a: 2 * n * p
          b: 2 * m * q
        prompt: |
          An island has @{n} lizards, among which an allele for stripes has a frequency of @{p}. A storm carries in @{m} lizards of the same diploid species, among which its frequency is @{q}. What is the allele's frequency on the island just after they arrive?
        choice:
          show: '@{fix(it, 2)}'
          right: {value: (a + b) / (2 * (n + m))}
          wrong:
            - value: (p + q) / 2
              why: That gives the two groups equal weight, but the residents far outnumber the newcomers.
            - value: p
              why: Frequencies stay constant only without gene flow. The newcomers bring a different mix of alleles.
            - value: b / (2 * (n + m))
              why: That counts only the newcomers' copies of the allele and leaves out the residents'.
        verify: near(n * (answer - p), m * (q - answer))
        steps:
          - title: Count the copies in each group
            text: |
              Each lizard has two copies of the gene. The residents have $@{2 * n} \times @{p} = @{round(a)}$ stripe alleles, and the newcomers have $@{2 * m} \times @{q} = @{round(b)}$.
          - title: Pool the two groups
            text: |
              Divide all the stripe alleles by all the copies of the gene.
              $$\frac{@{round(a)} + @{round(b)}}{@{2 * n} + @{2 * m}} = @{fix((a + b) / (2 * (n + m)), 2)}$$
          - title: Check the direction of the change
            text: |
              The frequency has moved from @{p} toward the newcomers' @{q}, but stays nearer to that of the larger group.
        takeaway: Gene flow pulls an allele's frequency toward that of the migrants, in proportion to their numbers.
      - id: selection-on-two-lines
        title: Breeding for heavier seeds
        skill: 1
        kind: chain
        prompt: |
          A breeder grows two large bean populations in the same field. In both, the seeds vary in mass in every generation, and only the heaviest 10% are planted. The graph shows the result. Which statement best explains line K?
        figures:
          - alt: Over six generations, mean seed mass in line J rises from 400 to about 550 mg. In line K it stays near 400 mg.
            plot: |
              x 0..6 "Generation" step=1
              y 350..600 "Mean seed mass (mg)" step=50
              line 0,400 1,432 2,461 3,488 4,510 5,533 6,550 "J"
              line 0,400 1,403 2,397 3,402 4,398 5,403 6,400 "K" dashed
        choice:
          right: Its seeds differ in mass only because of their environment
          wrong:
            - text: Its heavy seeds leave no more offspring than its light ones
              why: Only the heavy seeds are planted, so they leave all of the offspring. Selection is just as strong as in J.
            - text: Its plants have no need for heavier seeds in this field
              why: Need does not drive evolution, and line J changed in the very same field.
            - text: Its alleles for heavy seeds are recessive to those for light
              why: Seeds that show a recessive trait are homozygous, so choosing them would raise the mean quickly.
        steps:
          - title: List what a response to selection requires
            text: |
              Individuals must vary, the variants must differ in reproduction, and the variation must be heritable.
          - title: Check the conditions that the setup guarantees
            text: |
              K's seeds vary, and only the heaviest reproduce. Two of the three conditions hold.
          - title: Infer the one that fails
            text: |
              Heavy seeds in K give ordinary offspring, so their mass was not inherited. K has no genetic variation for this trait, as in a highly inbred line.
        takeaway: Selection acts on phenotypes, but only heritable differences change the next generation.
      - id: replica-plates
        title: When resistance arose
        skill: 1
        kind: chain
        prompt: |
          Bacteria that have never met an antibiotic grow into thousands of tiny colonies on a drug-free plate. A velvet pad is used to copy the colonies, in the same arrangement, onto three plates with the drug. A few colonies grow on each. Which further result would best show that resistance arose **before** exposure to the drug?
        choice:
          right: The survivors lie in the same positions on all three drug plates
          wrong:
            - text: The survivors are about equal in number on all three drug plates
              why: A drug that caused resistance at a steady, low rate would also give similar numbers on each plate.
            - text: The survivors' descendants remain resistant without the drug
              why: That shows that resistance is heritable, but not when the change took place.
            - text: The survivors have a mutation in the gene for the drug's target
              why: That identifies the cause of resistance, but the mutation could have happened before or after exposure.
        steps:
          - title: State the two hypotheses
            text: |
              Either the drug causes a few cells to become resistant, or random mutations had already made some colonies resistant.
          - title: Predict a pattern from each
            text: |
              If the drug causes resistance, it acts separately on each plate, so survivors appear in unrelated places. If resistance was already there, every plate received cells from the same resistant colonies.
          - title: Choose the result that separates them
            text: |
              Matching positions trace the survivors back to particular colonies on a plate that never held the drug.
        takeaway: An antibiotic selects resistant variants that random mutation has already produced.
      - id: replicate-populations
        title: Two sets of fly populations
        skill: 2
        kind: chain
        prompt: |
          Six isolated fly populations start with allele A at a frequency of 0.5 and are kept in identical conditions. Three have 10 breeding adults in each generation, and three have 1000. The graph shows the two sets as solid and dashed lines. Which conclusion is best supported?
        figures:
          - alt: Three solid lines zigzag widely. One reaches 1, one reaches 0 and one ends near 0.75. Three dashed lines stay close to 0.5 for all 20 generations.
            plot: |
              x 0..20 "Generation" step=5
              y 0..1 "Frequency of A" step=0.25
              line 0,0.5 2,0.7 4,0.6 6,0.8 8,0.75 10,0.9 12,0.85 14,1 20,1 blue
              line 0,0.5 2,0.35 4,0.4 6,0.2 8,0.3 10,0.1 12,0.2 14,0.05 16,0 20,0 blue
              line 0,0.5 2,0.6 4,0.3 6,0.35 8,0.6 10,0.7 12,0.6 14,0.8 16,0.65 18,0.85 20,0.75 blue
              line 0,0.5 5,0.52 10,0.54 15,0.53 20,0.56 orange dashed
              line 0,0.5 5,0.49 10,0.5 15,0.48 20,0.5 orange dashed
              line 0,0.5 5,0.47 10,0.45 15,0.43 20,0.44 orange dashed
        choice:
          right: The solid lines are the small populations, changed by drift
          wrong:
            - text: The solid lines are the small populations, changed by selection for A
              why: Selection for A would push all six upward. One population loses A, and the dashed ones do not rise.
            - text: The solid lines are the large populations, changed by mutation
              why: Large populations have more new mutations, but mutation is far too rare to move a frequency this fast.
            - text: The solid lines are the large populations, changed by drift
              why: Chance evens out in a large sample, so drift is weakest in large populations.
        steps:
          - title: Look for a shared direction
            text: |
              The conditions are identical, so selection would move the populations the same way. The solid lines go both up and down, which points to chance.
          - title: Link chance to population size
            text: |
              Ten adults carry only 20 copies of the gene, so one lucky parent can shift the frequency a long way. With 2000 copies, such luck averages out.
          - title: Assign the two sets
            text: |
              The erratic solid lines are the small populations. Two of them have already lost one allele entirely.
        takeaway: Replicate populations that wander in different directions are showing drift.
      - id: rebound-and-disease
        title: Three herds and a new disease
        skill: 2
        kind: chain
        prompt: |
          Three isolated herds of wild sheep descend from one ancestral population. The table gives their sizes and the number of alleles that each now has at a gene used to recognize pathogens.

          | Herd | Size in 1920 | Size now | Alleles |
          |---|---|---|---|
          | P | 12 | 9000 | 2 |
          | Q | 2500 | 2000 | 19 |
          | R | 300 | 4000 | 11 |

          Which claim about a new disease is best supported?
        choice:
          right: P is most at risk, because growth did not replace the alleles it lost
          wrong:
            - text: P is most at risk, because its rapid growth caused harmful mutations
              why: Growth does not raise the mutation rate, and P has the fewest alleles, not extra ones.
            - text: Q is most at risk, because as the smallest herd it has the least variation
              why: Q is the smallest now, but it has the most alleles. Diversity reflects a herd's history.
            - text: Q is most at risk, because selection has not yet fixed its best allele
              why: No one allele is best against every pathogen. Having many makes it likelier that some sheep resist a new one.
        steps:
          - title: See which size predicts diversity
            text: |
              The number of alleles follows the sizes in 1920, not today's. P passed through a bottleneck of 12 sheep and lost alleles by drift.
          - title: Ask what a century of growth could restore
            text: |
              Breeding only copies the alleles that remain. New ones need mutation, which is slow, or gene flow, which isolation prevents.
          - title: Link diversity to a new pathogen
            text: |
              With just 2 alleles, P is the least likely to include sheep that can recognize it, despite its 9000 animals.
        takeaway: A population's numbers can recover from a bottleneck long before its genetic diversity does.
  - id: frequencies-and-evidence
    title: Gene Pools and Deep Time
    cards:
      - title: The Hardy-Weinberg baseline
        text: |
          Let two alleles have frequencies $p$ and $q$, with $p + q = 1$. In a large population with random mating and no selection, mutation or migration, the genotypes AA, Aa and aa have frequencies
          $$p^2 + 2pq + q^2 = 1$$
          If 1% show a recessive trait, then $q = \sqrt{0.01} = 0.1$, and the carriers are $2(0.9)(0.1) = 0.18$. For an X-linked gene this holds in females. A male has one copy, so he shows the recessive trait with probability $q$.
      - title: When you can count alleles
        text: |
          Taking a square root assumes equilibrium. If you know all three genotypes, or if selection has just acted, count the alleles instead. Each homozygote has two copies and each heterozygote one.

          With 10 AA, 20 Aa and 70 aa,
          $$p = \frac{2(10) + 20}{200} = 0.2$$
          Equilibrium predicts $2(0.2)(0.8)(100) = 32$ heterozygotes. Only 20 are present, so one of its conditions fails. Inbreeding and mating of like with like both cause such a shortage.
      - title: Evidence from rocks and genes
        text: |
          In undisturbed rock, lower layers are older. Volcanic layers can be dated because a radioactive parent isotope halves in each **half-life**. If 1/32 of it remains, 5 half-lives have passed.

          Shared features suggest common ancestry, but similar needs can also produce them by **convergence**. So the strongest evidence is a shared detail that function does not explain, such as a useless remnant or an arbitrary DNA sequence.
      - title: Before cells
        text: |
          Experiments show that amino acids and other building blocks can form without life, given simple gases and energy. Some also arrive in meteorites. Living things make almost only the left-handed form of each amino acid, while ordinary chemistry makes both mirror images equally.

          Today DNA needs proteins to be copied, and proteins need DNA to be specified. The **RNA world** hypothesis breaks this circle by proposing that RNA once did both jobs.
    problems:
      - id: count-the-carriers
        title: Hidden copies of an allele
        skill: 3
        variants:
          - {N: 500, r: 45}
          - {N: 800, r: 32}
          - {N: 1200, r: 192}
        let:
          q: round(sqrt(r / N), 6)
        prompt: |
          In a meadow of @{N} plants, @{r} have white flowers, a recessive trait. The rest have blue flowers. If the population is in Hardy-Weinberg equilibrium, how many plants are expected to be heterozygous?
        number:
          answer: round(2 * q * (1 - q) * N)
          unit: plants
          slips:
            - value: 2 * (r / N) * (1 - r / N) * N
              why: That uses the share of white plants as $q$. They are homozygotes, so their share is $q^2$.
            - value: q * (1 - q) * N
              why: That leaves out the 2. The recessive allele can come from either parent.
        verify: near(((r + answer / 2) / N)^2, r / N)
        steps:
          - title: Start from the only phenotype with a known genotype
            text: |
              Blue plants may be homozygous or heterozygous, but white plants are all homozygous.
              $$q^2 = \frac{@{r}}{@{N}} = @{r / N}$$
          - title: Find both allele frequencies
            text: |
              The square root gives $q = @{q}$, so $p = 1 - @{q} = @{fix(1 - q, 1)}$.
          - title: Count the heterozygotes
            text: |
              They make up $2pq$ of the plants.
              $$2(@{fix(1 - q, 1)})(@{q})(@{N}) = @{round(2 * q * (1 - q) * N)}$$
        takeaway: In a Hardy-Weinberg problem, begin with the recessive phenotype, which gives the square of q.
      - id: rna-world-test
        title: Support for an RNA world
        skill: 4
        prompt: |
          A researcher proposes that RNA could have evolved by natural selection before DNA or proteins existed. Which laboratory result would most directly support that proposal?
        choice:
          right: An RNA molecule catalyzes the copying of RNA, with occasional errors
          wrong:
            - text: A viral protein catalyzes the copying of RNA, with occasional errors
              why: That lets RNA evolve, but only with a protein's help, which the proposal says was not yet available.
            - text: Amino acids form when sparks pass through a mixture of simple gases
              why: That shows that building blocks can form without life, but says nothing about heredity in RNA.
            - text: RNA nucleotides join into random chains on the surface of warm clay
              why: That makes varied RNA, but selection also needs successful sequences to be copied.
        steps:
          - title: List what natural selection requires
            text: |
              Something must be copied so that its features are inherited, and the copies must sometimes vary.
          - title: Add the proposal's restriction
            text: |
              With no proteins, the catalyst for copying would have to be RNA itself.
          - title: Find the result that meets both
            text: |
              An RNA that copies RNA imperfectly supplies heredity and variation with no other kind of polymer. Sequences that are copied faster would then spread.
        takeaway: RNA is a candidate for the earliest genetic material because it can both carry information and catalyze reactions.
      - id: meteorite-amino-acids
        title: Amino acids in a meteorite
        skill: 4
        prompt: |
          Amino acids can exist in left-handed and right-handed forms. Researchers analyze those in a meteorite, in the soil where it fell and in a sterile spark-discharge experiment.

          | Source | Left-handed | Kinds not used in proteins |
          |---|---|---|
          | Meteorite core | 51% | Abundant |
          | Meteorite crust | 78% | Some |
          | Soil | 96% | Scarce |
          | Spark experiment | 50% | Abundant |

          Which claim do the data best support?
        choice:
          right: The core's amino acids formed without living things
          wrong:
            - text: The core's amino acids seeped in from the nearby soil
              why: Contamination would make them mostly left-handed, as it has partly done in the crust.
            - text: The core's amino acids were made by life beyond Earth
              why: They match the products of a sterile experiment, so no life is needed to explain them.
            - text: The core's amino acids are the source of life on Earth
              why: The data show that such molecules can arrive from space, not that life actually began from them.
        steps:
          - title: Find the signature of each known source
            text: |
              Soil, which is full of life, is almost all left-handed and has mainly the kinds used in proteins. Nonliving chemistry gives an even mix and many other kinds.
          - title: Compare the meteorite with both
            text: |
              Its core matches the spark experiment on both measures. Its crust lies in between, as expected if soil has contaminated only the outside.
          - title: Claim no more than that shows
            text: |
              The core's amino acids formed by nonliving chemistry. What part such molecules played in life's origin is a separate question.
        takeaway: Organic molecules are not proof of life, since nonliving chemistry makes them too.
      - id: bracket-a-fossil
        title: Dating a fossil between two ash beds
        skill: 4
        kind: chain
        variants:
          - {up: 1, lo: 3, nu: 1, nl: 2}
          - {up: 3, lo: 7, nu: 2, nl: 3}
          - {up: 7, lo: 15, nu: 3, nl: 4}
        prompt: |
          Fossil microbial mats lie between two undisturbed beds of volcanic ash. Crystals in the ash formed with uranium-235 but no lead. Uranium-235 decays to lead-207 with a half-life of 0.7 billion years.

          | Ash bed | Lead-207 atoms per uranium-235 atom |
          |---|---|
          | Above the mats | @{up} |
          | Below the mats | @{lo} |

          Which could be the age of the mats?
        choice:
          pick: '["one", "two", "three"][nu]'
          shuffle: false
          options:
            - id: one
              text: 1.1 billion years
              why: That is younger than the upper bed, which settled on top of the mats @{fix(0.7 * nu, 1)} billion years ago.
            - id: two
              text: 1.8 billion years
              why: '@{nu == 1 ? "That treats the 3 lead atoms as 3 half-lives. A quarter of the uranium remains, which takes only 2." : "That is under 3 half-lives, but even the upper bed has only an eighth of its uranium left."}'
            - id: three
              text: 2.5 billion years
              why: That is older than the lower bed. Its ratio of @{lo} to 1 takes only @{nl} half-lives, not @{lo}.
            - id: four
              text: 3.3 billion years
              why: That is nearly 5 half-lives, which would give about 25 lead atoms for each uranium atom.
        verify: 't = answer == "one" ? 1.1 : answer == "two" ? 1.8 : answer == "three" ? 2.5 : 3.3; ratio = 2^(t / 0.7) - 1; ratio > up and ratio < lo'
        steps:
          - title: Turn each ratio into a fraction remaining
            text: |
              Every lead atom was once uranium. So the upper bed has $\frac{1}{@{up + 1}}$ of its uranium left, and the lower bed has $\frac{1}{@{lo + 1}}$.
          - title: Count the halvings
            text: |
              Those fractions take @{nu} and @{nl} half-lives. In billions of years, the ages are
              $$@{nu} \times 0.7 = @{fix(0.7 * nu, 1)}$$
              $$@{nl} \times 0.7 = @{fix(0.7 * nl, 1)}$$
          - title: Use the order of the layers
            text: |
              The mats grew after the lower ash fell and before the upper. Only @{[1.1, 1.8, 2.5][nu]} billion years lies in that range.
        takeaway: A fossil is younger than the dated layer below it and older than the one above.
      - id: shared-broken-gene
        title: A broken gene in four mammals
        skill: 4
        kind: chain
        prompt: |
          Most mammals have a working gene for a sweet-taste receptor. Four meat-eating species each have a broken copy. Any of thousands of different mutations could disable this gene.

          | Species | Disabling mutation |
          |---|---|
          | P | 7 bases lost at position 212 |
          | Q | Stop codon at position 940 |
          | R | 7 bases lost at position 212 |
          | S | 7 bases lost at position 1475 |

          Which conclusion is best supported?
        choice:
          right: P and R inherited a broken copy from a common ancestor
          wrong:
            - text: All four inherited a broken copy from a common ancestor
              why: They would then all carry that ancestor's mutation. Q and S each lost the gene in their own way.
            - text: P, R and S inherited a broken copy from a common ancestor
              why: The deletion in S is the same size but in a different place, so it was a separate event.
            - text: P and R gained the same mutation because they eat the same diet
              why: A diet can make a gene unnecessary, but it cannot choose which of thousands of mutations breaks it.
        steps:
          - title: Separate the shared trait from its cause
            text: |
              None of the four can taste sugar. That could be convergence, since a meat eater loses little when this gene breaks.
          - title: Predict what independent losses would look like
            text: |
              Mutation is random, so separate losses should involve different changes. The table shows three distinct ones.
          - title: Explain the exact match
            text: |
              P and R lack the same bases at the same place. One deletion in an ancestor of both is far more likely than two identical accidents.
        takeaway: Sharing the same arbitrary mistake is strong evidence of common ancestry.
      - id: x-linked-frequency
        title: From affected males to carrier females
        skill: 3
        kind: chain
        variants:
          - {pc: 4}
          - {pc: 9}
          - {pc: 16}
        let:
          q: pc / 100
        prompt: |
          In a population of wild mice, @{pc}% of the males show a harmless X-linked recessive trait. Males are XY. Assuming Hardy-Weinberg equilibrium, what percentage of the **females** are heterozygous?
        choice:
          show: '@{fix(it, 1)}%'
          right: {value: 200 * q * (1 - q)}
          wrong:
            - value: 200 * sqrt(q) * (1 - sqrt(q))
              why: That takes a square root, as for an autosomal trait. A male has one X, so his frequency is already $q$.
            - value: 100 * q^2
              why: That is $q^2$, the share of females that show the trait.
            - value: 100 * q * (1 - q)
              why: That counts only one way of being heterozygous. The allele can come from either parent.
        verify: near(answer / 100, binomialPmf(1, 2, pc / 100))
        steps:
          - title: Read the allele frequency from the males
            text: |
              Each male carries one X, and shows whichever allele is on it. So $q = @{q}$, with no square root.
          - title: Find the other allele's frequency
            text: |
              The two add to 1, so $p = 1 - @{q} = @{fix(1 - q, 2)}$.
          - title: Give each female two X chromosomes
            text: |
              At equilibrium the sexes have the same allele frequencies.
              $$2pq = 2(@{fix(1 - q, 2)})(@{q}) \approx @{fix(200 * q * (1 - q), 1)}\%$$
        takeaway: For an X-linked recessive trait, the share of males that show it is the allele's frequency.
      - id: heterozygote-check
        title: Testing a population for equilibrium
        skill: 3
        kind: chain
        variants:
          - {a: 120, h: 40, b: 40}
          - {a: 10, h: 140, b: 50}
          - {a: 144, h: 32, b: 24}
        let:
          p: (2 * a + h) / 400
          E: round(400 * p * (1 - p))
          low: 'h < E ? 1 : 0'
        prompt: |
          Researchers find the genotypes of 200 adult plants for an enzyme with two alleles.

          | FF | FS | SS |
          |---|---|---|
          | @{a} | @{h} | @{b} |

          How many heterozygotes does Hardy-Weinberg equilibrium predict, and what could explain the difference?
        choice:
          show: '@{it[1]}; @{it[2] == 1 ? "the plants often pollinate themselves" : "heterozygous seedlings survive best"}'
          right: {value: '[E, low]'}
          wrong:
            - value: '[E, 1 - low]'
              why: '@{low == 1 ? "The count is right, but better survival would give extra heterozygotes, and there are too few." : "The count is right, but self-pollination reduces heterozygotes, and there are too many."}'
            - value: '[100, low]'
              why: That assumes a 1 to 2 to 1 ratio, which holds only when the two alleles are equally common.
            - value: '[100, 1 - low]'
              why: That assumes equally common alleles, and the explanation would shift the heterozygotes the wrong way.
        verify: 'x = a + (h - answer[1]) / 2; y = b + (h - answer[1]) / 2; near(answer[1]^2, 4 * x * y) and (answer[2] == 1) == (h^2 < 4 * a * b)'
        steps:
          - title: Count the alleles directly
            text: |
              A square root would assume the very equilibrium that is being tested. Among 400 copies, F has the frequency
              $$p = \frac{2(@{a}) + @{h}}{400} = @{p}$$
          - title: Predict the heterozygotes
            text: |
              Random mating would give $2pq$ of the 200 plants.
              $$2(@{p})(@{fix(1 - p, 1)})(200) = @{E}$$
          - title: Explain the direction of the gap
            text: |
              The sample has @{h}. @{low == 1 ? "Self-pollination causes such a shortage, since a selfed homozygote has only homozygous offspring and a selfed heterozygote has half." : "Such an excess among adults is expected if more homozygotes die as seedlings."}
        takeaway: To test for equilibrium, count the alleles, predict the genotypes and compare.
      - id: one-round-of-selection
        title: After the recessives are removed
        skill: 3
        kind: chain
        variants:
          - {AA: 250, Aa: 500, aa: 250}
          - {AA: 160, Aa: 480, aa: 360}
          - {AA: 360, Aa: 480, aa: 160}
        let:
          S: AA + Aa
          q: Aa / (2 * S)
        prompt: |
          A population of annual plants has @{AA} RR, @{Aa} Rr and @{aa} rr seedlings. A fungus kills every rr plant before it flowers and harms no others. The survivors mate at random. What percentage of the next generation's seeds are expected to be rr?
        choice:
          show: '@{fix(it, 0)}%'
          right: {value: 100 * q^2}
          wrong:
            - value: '0'
              why: No rr plant breeds, but heterozygotes still carry the allele and pass it on.
            - value: 100 * q
              why: That is the frequency of the r allele among the survivors. A seed needs two copies to be rr.
            - value: aa / 10
              why: That assumes that the frequencies stay constant, but selection has removed many r alleles.
        verify: near(answer / 100, (Aa / (AA + Aa))^2 * binomialPmf(2, 2, 0.5))
        steps:
          - title: Find the plants that breed
            text: |
              There are $@{AA} + @{Aa} = @{S}$ survivors, with @{2 * S} copies of the gene among them.
          - title: Count the recessive alleles that are left
            text: |
              Each heterozygote has one.
              $$q = \frac{@{Aa}}{@{2 * S}} \approx @{fix(q, 3)}$$
          - title: Combine the gametes at random
            text: |
              A seed is rr if both its egg and its sperm carry r.
              $$q^2 = @{fix(q, 3)}^2 \approx @{fix(100 * q^2, 0)}\%$$
        takeaway: Selection against a recessive trait is slow to remove the allele, because heterozygotes hide it.
  - id: trees-and-species
    title: Trees and New Species
    cards:
      - title: Read the branch points
        text: |
          Each branch point of a tree is a common ancestor. Two species are more closely related if they share a **more recent** one. The order of the tips means nothing, since branches can swivel around any point.

          Here the mouse and the lizard are closest. The frog is equally related to both, although it is drawn beside only one. The **outgroup**, here the trout, branched off earliest and shows which traits are ancestral.
        figures:
          - alt: A tree in which trout branches off earliest, then frog, leaving lizard and mouse as a pair.
            diagram: |
              height 110
              line 0,2.1 1,2.1
              line 6,3 1,3 1,1.25 2.6,1.25
              line 6,2 2.6,2 2.6,0.5 4.2,0.5
              line 6,1 4.2,1 4.2,0 6,0
              text 6.1,3 "Trout" right
              text 6.1,2 "Frog" right
              text 6.1,1 "Lizard" right
              text 6.1,0 "Mouse" right
      - title: Building a tree
        text: |
          Group species by **shared derived traits**, those that the outgroup lacks. When the groups nest inside one another, the more widely shared trait arose earlier. Prefer the history that needs the fewest changes, remembering that traits can be lost or can evolve twice.

          With sequences, fewer differences suggest a more recent split. If differences build up steadily, they act as a **molecular clock**. When 6 differences mark a split 3 million years ago, 10 mark one $10 \times 3/6 = 5$ million years ago.
      - title: Barriers between species
        text: |
          Populations are separate species when they cannot produce fertile offspring together in nature.

          **Prezygotic** barriers prevent fertilization: different habitats, breeding times or courtship, or body parts or gametes that do not fit. **Postzygotic** barriers act afterward: hybrids die or are sterile. Where hybrids are unfit, selection favors individuals that avoid mating with the other kind, which strengthens the prezygotic barriers.
      - title: Apart or side by side
        text: |
          In **allopatric** speciation, a geographic barrier stops gene flow while two populations diverge. In **sympatric** speciation, gene flow stops within one area, for example because two groups mate on different host plants.

          Plants can also speciate in a single step by **polyploidy**. A hybrid is often sterile because its chromosomes have no partners in meiosis. If its chromosome number doubles, each one gains a partner. The new plant is fertile, but not with either parent species.
    problems:
      - id: order-of-traits
        title: When each trait appeared
        skill: 5
        prompt: |
          The table lists the derived traits of four related beetles. An outgroup has none of them. Assume that each trait evolved once and was never lost. Put the traits in order of origin, **earliest** first.

          | Species | Derived traits |
          |---|---|
          | P | Horn, spots |
          | Q | Fringe, glow, horn, spots |
          | R | Spots |
          | S | Fringe, horn, spots |
        order:
          - text: Spots
            why: All four have spots, so they arose in the ancestor of the whole group.
          - text: Horn
            why: It arose after R branched off, in the ancestor of P, Q and S.
          - text: Fringe
            why: It arose after P branched off, in the ancestor of Q and S.
          - text: Glow
            why: Only Q has it, so it arose after Q split from S.
        steps:
          - title: Count the species with each trait
            text: |
              Spots are in 4 species, the horn in 3, the fringe in 2 and the glow in 1.
          - title: Check that the groups are nested
            text: |
              Every beetle that glows has a fringe, every fringed one has a horn, and every horned one has spots.
          - title: Turn the nesting into time
            text: |
              A trait passes to all later branches, so the wider group marks the older trait: spots, horn, fringe, glow.
        takeaway: Among nested groups, the more widely shared derived trait is the older one.
      - id: name-the-barrier
        title: Where a cross breaks down
        skill: 6
        variants:
          - {a: 3, b: 91, c: 84, d: 94, key: beh, stage: 'Mixed pairs almost never spawn, although they are together and ready to breed', res: 'They do not accept each other as mates. This is behavioral isolation, a prezygotic barrier.'}
          - {a: 86, b: 4, c: 83, d: 93, key: gam, stage: 'Mixed pairs spawn, but almost none of their eggs are fertilized', res: 'Sperm and egg meet but do not fuse. No zygote forms, so this gametic isolation is prezygotic.'}
          - {a: 85, b: 90, c: 86, d: 0, key: ster, stage: 'Hybrids form and grow up normally, but none can reproduce', res: 'Genes cannot pass beyond the hybrids. This is hybrid sterility, a postzygotic barrier.'}
        prompt: |
          Two kinds of fish release their eggs and sperm into the water. Researchers put males and females that are ready to breed together in tanks. Each value is a percentage of those that reached that stage.

          | Stage | Same kind | Mixed pair |
          |---|---|---|
          | Pairs spawn | 88 | @{a} |
          | Eggs fertilized | 92 | @{b} |
          | Young mature | 85 | @{c} |
          | Adults fertile | 95 | @{d} |

          What is the main barrier between the two kinds?
        choice:
          pick: key
          options:
            - id: beh
              text: Prezygotic, from different courtship
              why: Mixed pairs spawn about as readily as matched ones, so courtship succeeds.
            - id: gam
              text: Prezygotic, from incompatible gametes
              why: When mixed pairs do spawn, about 90% of the eggs are fertilized.
            - id: inv
              text: Postzygotic, from hybrids dying young
              why: Once a hybrid zygote forms, it is about as likely to mature as any other.
            - id: ster
              text: Postzygotic, from hybrids being sterile
              why: Few hybrids are made, but over 90% of those that mature are fertile.
        steps:
          - title: Use the matched pairs as the baseline
            text: |
              Even pairs of one kind lose a little at each stage, so look for a large gap between the columns.
          - title: Find the stage that fails
            text: |
              @{stage}. The other three stages are close to normal.
          - title: Place it before or after the zygote
            text: |
              @{res}
        takeaway: A barrier is prezygotic if it acts at any point before fertilization, even after mating.
      - id: read-a-tree
        title: Relatives on a tree
        skill: 5
        variants:
          - {a: P, b: Q, c: R, d: S, f: T}
          - {a: S, b: T, c: P, d: R, f: Q}
        prompt: |
          The tree shows the relationships among five living species of orchid. Which statement does it support?
        figures:
          - alt: The root splits into two groups. One holds @{a} and @{b}. In the other, @{c} branches off, leaving @{d} and @{f} as a pair. From the top, the tips read @{a}, @{b}, @{c}, @{d}, @{f}.
            diagram: |
              height 140
              line 0,2.4 1,2.4
              line 4,3.5 1,3.5 1,1.25 2.8,1.25
              line 7,4 4,4 4,3 7,3
              line 7,2 2.8,2 2.8,0.5 5,0.5
              line 7,1 5,1 5,0 7,0
              text 7.1,4 "@{a}" right
              text 7.1,3 "@{b}" right
              text 7.1,2 "@{c}" right
              text 7.1,1 "@{d}" right
              text 7.1,0 "@{f}" right
        choice:
          right: '@{c} is more closely related to @{f} than to @{b}'
          wrong:
            - text: '@{c} is more closely related to @{d} than to @{f}'
              why: '@{d} is drawn nearer, but @{c} meets both @{d} and @{f} at the same branch point.'
            - text: '@{b} is more closely related to @{c} than to @{f}'
              why: Neighboring tips need not be close relatives. @{b} meets both of them only at the root.
            - text: '@{c} is the common ancestor of both @{d} and @{f}'
              why: '@{c} is a living species at a tip. Ancestors are at the branch points.'
        steps:
          - title: Choose the measure of relatedness
            text: |
              Trace two tips back until their lines meet. The more recent that meeting, the closer the relationship.
          - title: Trace the middle species to each of the others
            text: |
              @{c} meets @{d} and @{f} at one branch point inside the lower group. It meets @{a} and @{b} only at the root.
          - title: Compare those ancestors
            text: |
              The point inside the lower group is more recent than the root. So @{c} is closer to @{f} than to @{b}, although @{b} is drawn beside it.
        takeaway: Relatedness depends on the most recent common ancestor, not on which tips are neighbors.
      - id: fertile-hybrid
        title: A new grass and its parent
        skill: 6
        kind: chain
        variants:
          - {A: 14, B: 18}
          - {A: 20, B: 12}
          - {A: 10, B: 16}
        prompt: |
          Grass P (2n = @{A}) and grass Q (2n = @{B}) grow in one marsh and form a sterile hybrid. Its chromosome number doubles, giving a fertile new grass, R. When R is crossed with P, the offspring are healthy but sterile. Chromosomes from P never pair with those from Q. Which describes these offspring during meiosis?
        choice:
          show: '@{it[1]} chromosomes, with @{it[2]} unpaired'
          right: {value: '[A + B / 2, B / 2]'}
          wrong:
            - value: '[A + B / 2, A / 2]'
              why: The total is right, but P's chromosomes come from both parents and can pair. It is Q's that are alone.
            - value: '[(A + B) / 2, (A + B) / 2]'
              why: That describes the original hybrid of P and Q, before its chromosomes doubled.
            - value: '[2 * A + B, B]'
              why: That adds whole body cells of R and P. Each parent gives a gamete, with half its chromosomes.
        verify: 'kid = 2 * [A / 2, B / 2] / 2 + [A, 0] / 2; answer[1] == sum(kid) and answer[2] == sum(kid) - kid[1]'
        steps:
          - title: Build the new species
            text: |
              The hybrid gets @{A / 2} chromosomes from P and @{B / 2} from Q. Doubling gives R two of each, so $2n = @{A + B}$.
          - title: Cross it with its parent
            text: |
              A gamete of R has one set from P and one from Q. A gamete of P adds another P set.
              $$(@{A / 2} + @{B / 2}) + @{A / 2} = @{A + B / 2}$$
          - title: Try to pair them
            text: |
              The two P sets pair, but the @{B / 2} from Q have no homologs, so the gametes are unbalanced. R is isolated from P with no geographic barrier, which is sympatric speciation.
        takeaway: A polyploid is fertile with its own kind but gives sterile offspring with its parent species.
      - id: clock-from-table
        title: Dating a split from sequences
        skill: 5
        kind: chain
        variants:
          - {pq: 20, pr: 8, qr: 20, o: 48, T: 60, sis: P and R, third: Q, near1: 8, mid: 20}
          - {pq: 18, pr: 18, qr: 6, o: 30, T: 45, sis: Q and R, third: P, near1: 6, mid: 18}
          - {pq: 10, pr: 24, qr: 24, o: 40, T: 20, sis: P and Q, third: R, near1: 10, mid: 24}
        prompt: |
          The table gives the number of differences in one gene between pairs of four bird species.

          | Species | Q | R | S |
          |---|---|---|---|
          | P | @{pq} | @{pr} | @{o} |
          | Q | – | @{qr} | @{o} |
          | R | – | – | @{o} |

          Fossils show that the outgroup split from the other three @{T} million years ago. If differences build up at a constant rate, when did the most recent common ancestor of those **three** live?
        choice:
          show: '@{it} million years ago'
          right: {value: mid * T / o}
          wrong:
            - value: near1 * T / o
              why: That dates the ancestor of @{sis} only. The lineage of @{third} had branched off earlier.
            - value: (o - mid) * T / o
              why: That is the time between the outgroup's split and this one, not the time since.
            - value: mid * T / o / 2
              why: That halves this pair's differences to get one lineage's share, without doing the same for the outgroup.
        verify: near(answer / T, max(pq, pr, qr) / o)
        steps:
          - title: Build the tree from the differences
            text: |
              S differs most from all the others, so it is the outgroup. @{sis} are closest, with @{near1} differences, and @{third} differs from each of them by @{mid}.
          - title: Set the clock with the dated split
            text: |
              It took @{T} million years to build up @{o} differences, so each stands for $@{T}/@{o} = @{T / o}$ million years.
          - title: Date the deepest split among the three
            text: |
              Their common ancestor lived where @{third} joins the other two.
              $$@{mid} \times @{T / o} = @{mid * T / o}$$
              That is @{mid * T / o} million years ago.
        takeaway: One dated branch point turns sequence differences into ages for the others.
      - id: simplest-history
        title: Mapping a trait onto a tree
        skill: 5
        kind: chain
        variants:
          - {t: [eggs, eggs, live, eggs, eggs, eggs, live], who: 'R and V', key: twice, one: 'R and V last shared an ancestor with S, T and U. One gain there would need a loss in the ancestor of S and T and another in U, for 3 changes.', many: 'One gain in R and another in V explain every tip with 2 changes.', res: 'Two separate gains are simpler, so live birth is probably convergent.'}
          - {t: [eggs, eggs, live, live, live, eggs, live], who: 'R, S, T and V', key: lost, one: 'One gain in the ancestor of R through V, followed by a loss in U, explains every tip with 2 changes.', many: 'With no losses, live birth must arise in R, in the ancestor of S and T, and in V, for 3 changes.', res: 'One gain and one loss is simpler, so U has probably returned to laying eggs.'}
        prompt: |
          This tree of seven lizards was built from DNA. Each tip shows whether the species lays eggs or bears live young. The ancestor of all seven laid eggs. Counting a gain or a loss as one change, which history of live birth fits the tree with the fewest changes?
        figures:
          - alt: P branches off earliest, then Q, then R. The rest split into the pair S and T and the pair U and V. Species @{who} bear live young, and the others lay eggs.
            diagram: |
              height 180
              line 0,5.1 0.8,5.1
              line 6.5,6 0.8,6 0.8,4.1 1.9,4.1
              line 6.5,5 1.9,5 1.9,2.9 3,2.9
              line 6.5,4 3,4 3,1.5 4.1,1.5
              line 5.2,2.5 4.1,2.5 4.1,0.5 5.2,0.5
              line 6.5,3 5.2,3 5.2,2 6.5,2
              line 6.5,1 5.2,1 5.2,0 6.5,0
              text 6.6,6 "P: @{t[1]}" right
              text 6.6,5 "Q: @{t[2]}" right
              text 6.6,4 "R: @{t[3]}" right
              text 6.6,3 "S: @{t[4]}" right
              text 6.6,2 "T: @{t[5]}" right
              text 6.6,1 "U: @{t[6]}" right
              text 6.6,0 "V: @{t[7]}" right
        choice:
          pick: key
          options:
            - id: once
              text: Gained once and never lost
              why: Every descendant of that ancestor would bear live young, but the group that includes R and V also has egg layers.
            - id: twice
              text: Gained twice and never lost
              why: Without a loss it takes three gains, in R, in V and in the ancestor of S and T.
            - id: lost
              text: Gained once and lost once
              why: One loss cannot cover S, T and U, because their common ancestor is also an ancestor of V.
            - id: more
              text: '@{key == "twice" ? "Gained once and lost twice" : "Gained three times and never lost"}'
              why: That does fit the tips, but it takes three changes where two are enough.
        steps:
          - title: Try a single origin
            text: |
              @{one}
          - title: Try separate origins
            text: |
              @{many}
          - title: Prefer the history with fewer changes
            text: |
              @{res}
        takeaway: When a trait does not match one branch of a tree, count whether convergence or loss needs fewer changes.
      - id: host-shift
        title: Insects on two shrubs
        skill: 6
        kind: chain
        prompt: |
          A seed bug feeds and mates on the fruit of a native shrub. After an introduced shrub was planted among the native ones, some bugs began to use it. Adults live for about three weeks, and their time of emergence is heritable.

          | Bugs from | Adults emerge | Frequency of allele E |
          |---|---|---|
          | Native shrub | August | 0.85 |
          | Introduced shrub | June | 0.20 |

          When made to emerge together in a laboratory, the two groups mate freely and have healthy, fertile young. How are they diverging?
        choice:
          right: Sympatrically, through a prezygotic barrier
          wrong:
            - text: Sympatrically, through a postzygotic barrier
              why: Their hybrids are healthy and fertile, so nothing goes wrong after fertilization.
            - text: Allopatrically, through a prezygotic barrier
              why: The shrubs grow among one another. Using different hosts is not a geographic separation.
            - text: Allopatrically, through a postzygotic barrier
              why: The groups share one area, and their hybrids are fertile, so neither part fits.
        steps:
          - title: Check for a geographic barrier
            text: |
              The two shrubs are mixed in one area, so any divergence is sympatric.
          - title: Look for evidence that gene flow is limited
            text: |
              Free interbreeding would even out allele E, but its frequencies are 0.85 and 0.20.
          - title: Find where the barrier acts
            text: |
              The laboratory shows that hybrids are sound. In the wild, June adults are dead before August adults emerge, so they never mate. That is temporal isolation, which is prezygotic.
        takeaway: Populations can be isolated in nature even when they interbreed in a laboratory.
      - id: choosy-where-they-meet
        title: Mate choice in two parts of a range
        skill: 6
        kind: chain
        prompt: |
          The ranges of two frog species partly overlap, and their hybrid tadpoles rarely survive. Females of one species are raised from eggs in a laboratory, without hearing any calls. Each then chooses between recorded calls of the two species. The graph groups them by where their eggs were collected (mean ± 2 SE). What best explains the result?
        figures:
          - alt: Females from ponds with one species choose the call of their own species 58 ± 7 percent of the time. Females from ponds with both species choose it 93 ± 4 percent of the time.
            plot: |
              categories "One species" "Both species" title="Pond of origin"
              y 0..100 "Chose own kind (%)" step=25
              axes height=140
              bars 58 93 error=7,4
        choice:
          right: Where both live, choosier females have left more surviving young
          wrong:
            - text: Where both live, females learn to avoid males of the other species
              why: These females were raised without hearing either call, so they had no chance to learn.
            - text: Where both live, gene flow has blended the two species' preferences
              why: Blending would make females less able to tell the calls apart, and few hybrids survive to pass genes on.
            - text: Where both live, the risk of hybrids causes mutations for choosiness
              why: Mutations do not arise because they are needed. The risk only determines which variants spread.
        steps:
          - title: Decide whether the difference is inherited
            text: |
              The error bars are far apart, and all the females were raised alike. The two populations most likely differ genetically.
          - title: Find the cost of a wrong choice in each place
            text: |
              Where both species live, a female that accepts the wrong male loses almost her whole brood. Where only one lives, she cannot make that mistake.
          - title: Let selection act on that cost
            text: |
              Alleles for choosiness spread only in the shared ponds. A postzygotic barrier has favored a stronger prezygotic one.
        takeaway: When hybrids are unfit, selection strengthens mate choice wherever the two species meet.
