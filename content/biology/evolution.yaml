skills:
  - Predict how selection changes the spread of a trait in a population
  - Explain step by step how antibiotic resistance spreads
  - Use anatomy to tell common ancestry from convergence
  - Identify the barrier that keeps two species apart
  - Read relationships from a phylogenetic tree
  - Build a cladogram from a table of traits
lessons:
  - id: natural-selection
    title: Natural Selection
    cards:
      - title: Populations change, not individuals
        text: |
          Individuals vary, and some of that variation is inherited. If one kind leaves more offspring, it makes up more of the next generation. That is **natural selection**.

          **Directional** selection favors one extreme and moves the mean. **Stabilizing** selection favors the middle and narrows the range. **Disruptive** selection favors both extremes over the middle. In the graph, faster hares have left more young, so the whole curve has moved.
        figures:
          - alt: Two bell curves of running speed. The later one lies to the right of the earlier one.
            plot: |
              x 0..10 "Running speed" bare
              y 0..13 "Hares" bare
              axes height=110
              fn 10*exp(-(x - 3.8)^2/2.5) "Earlier" at=3.8 above
              fn 10*exp(-(x - 6.2)^2/2.5) "Later" dashed at=6.2 above
      - title: How resistance spreads
        text: |
          Mutations happen at random, whether or not they would be useful. In a large population of bacteria, a few may already resist a drug that they have never met. The drug does not create them. It removes their competitors.

          Suppose that 10 of 1000 cells are resistant. If a dose kills all but 30 of the others, the resistant share jumps from 1% to
          $$\frac{10}{10 + 30} = 25\%$$
          The survivors pass resistance to their offspring, and sometimes to other bacteria on small rings of DNA called **plasmids**.
      - title: An advantage depends on the setting
        text: |
          No trait is best everywhere. Thick fur helps in a cold winter and harms in a hot summer. A defense that costs energy pays only while the threat is present.

          So when the environment changes, selection can reverse. To predict its direction, ask which kind leaves more offspring under the conditions that hold now.
    problems:
      - id: resistance-story
        title: How a ward gets a resistant strain
        skill: 2
        prompt: |
          A patient's infection starts from one drug-sensitive bacterium. By the time that treatment begins, a few of the cells are resistant. Weeks later, a second patient has a fully resistant infection. Put the events in order.
        order:
          - text: A copying error alters one cell's DNA
            why: The variation must exist before anything can select it.
          - text: The drug kills most sensitive cells
            why: Treatment begins when a few resistant cells are already present.
          - text: Survivors multiply into the freed space
            why: With their competitors gone, the resistant cells have the food and room.
          - text: The regrown population infects someone else
            why: The cells that are passed on now nearly all carry the resistance gene.
        steps:
          - title: Find the source of the variation
            text: |
              The founding cell was sensitive, so resistance arose by mutation as its descendants divided, before any drug was given.
          - title: Let the environment select
            text: |
              The drug kills the sensitive majority. The resistant few survive and reproduce until they are the majority.
          - title: Follow the changed population
            text: |
              Whoever catches these bacteria gets a resistant infection, without ever having taken the drug.
        takeaway: Mutation supplies resistance by chance, and the antibiotic then makes it common.
      - id: before-and-after
        title: What changed a population of seeds
        skill: 1
        variants:
          - {h: [1, 17, 64, 17, 1], key: both, see: 'Both extremes have become rarer, and the middle class has grown from 40% to 64%.', who: 'Plants with middle-sized seeds left the most offspring. This is stabilizing selection.', res: 'Something must be removing both the smallest and the largest seeds.'}
          - {h: [24, 21, 10, 21, 24], key: mid, see: 'The middle class has shrunk from 40% to 10%, and both extremes have grown.', who: 'Plants with very small or very large seeds left the most offspring. This is disruptive selection.', res: 'Something must be removing the middle-sized seeds.'}
          - {h: [32, 42, 20, 5, 1], key: big, see: 'The whole distribution has moved toward small seeds.', who: 'Plants with small seeds left the most offspring. This is directional selection.', res: 'Something must be removing the large seeds.'}
        prompt: |
          Seed size is inherited in a wild grass. The graph shows a population before some seed-eating animals arrived, and twenty generations later. Which seeds do the animals most likely eat?
        figures:
          - alt: For seed lengths of 2, 3, 4, 5 and 6 mm, the percentages were 8, 22, 40, 22 and 8 before. Afterward they are @{h[1]}, @{h[2]}, @{h[3]}, @{h[4]} and @{h[5]}.
            plot: |
              categories "2" "3" "4" "5" "6" title="Seed length (mm)"
              y 0..70 "Seeds (%)" step=10
              axes height=140
              bars 8 22 40 22 8 "Before"
              bars @{h[1]} @{h[2]} @{h[3]} @{h[4]} @{h[5]} "After"
        choice:
          pick: key
          options:
            - id: both
              text: Both the smallest and the largest
              why: That would make both extremes rarer, but the smallest seeds have become more common.
            - id: mid
              text: Mainly the middle-sized ones
              why: That would leave a dip in the middle, with a peak on each side.
            - id: big
              text: Mainly the larger ones
              why: That would move the mean toward small seeds, but the graph is still centered on 4 mm.
            - id: small
              text: Mainly the smaller ones
              why: Eaten seeds leave no offspring, so that would move the mean toward large seeds, and it has not moved that way.
        steps:
          - title: Compare the two sets of bars
            text: |
              @{see}
          - title: Decide who has been reproducing
            text: |
              @{who}
          - title: Infer what is being eaten
            text: |
              The sizes that are eaten are the ones that become rarer. @{res}
        takeaway: The parts of a distribution that shrink are the ones that selection acts against.
      - id: mean-of-survivors
        title: Lizards after a hurricane
        skill: 1
        kind: chain
        variants:
          - {n: [100, 200, 100], s: [10, 30, 30]}
          - {n: [100, 200, 100], s: [10, 20, 50]}
          - {n: [200, 400, 200], s: [5, 10, 75]}
        let:
          k: n .* s / 100
          S: 2 * k[1] + 3 * k[2] + 4 * k[3]
        prompt: |
          Lizards with larger toe pads cling better in high winds. The table shows an island's lizards before a hurricane, when the mean pad area was 3 mm², and the share of each group that survived.

          | Pad (mm²) | Lizards | Survived |
          |---|---|---|
          | 2 | @{n[1]} | @{s[1]}% |
          | 3 | @{n[2]} | @{s[2]}% |
          | 4 | @{n[3]} | @{s[3]}% |

          What is the mean pad area of the lizards that are left to breed?
        number:
          answer: S / sum(k)
          unit: mm²
          slips:
            - value: (2 * s[1] + 3 * s[2] + 4 * s[3]) / sum(s)
              why: That weights each size by its survival rate alone. The middle group began with twice as many lizards.
            - value: S / sum(n)
              why: That divides by all @{sum(n)} lizards. Only the @{sum(k)} survivors belong in this mean.
        verify: near(sumOf(f(x) = n[x] * s[x] * (x + 1), 1, 3), answer * (n * s))
        steps:
          - title: Count the survivors in each group
            text: |
              Apply each group's survival rate to its size.
              $$\begin{aligned} @{n[1]} \times @{s[1] / 100} &= @{k[1]} \\ @{n[2]} \times @{s[2] / 100} &= @{k[2]} \\ @{n[3]} \times @{s[3] / 100} &= @{k[3]} \end{aligned}$$
          - title: Total their pad areas
            text: |
              Each survivor keeps the pads that it had.
              $$2(@{k[1]}) + 3(@{k[2]}) + 4(@{k[3]}) = @{S}$$
          - title: Divide by the number of survivors
            text: |
              The mean is $@{S}/@{sum(k)} = @{S / sum(k)}$ mm². If pad size is inherited, the next generation's mean will also be above 3 mm².
        takeaway: Selection moves a population's mean without changing any individual.
      - id: share-after-doses
        title: An infection after a few doses
        skill: 2
        kind: chain
        variants:
          - {S: 1000000, R: 2000, n: 3}
          - {S: 600000, R: 16000, n: 2}
          - {S: 2000000, R: 9600, n: 4}
        let:
          s: S / 10^n
          r: R / 2^n
        prompt: |
          An infection has @{commas(S)} sensitive bacteria and @{commas(R)} partly resistant ones. Each dose of a drug kills 90% of the sensitive cells and 50% of the resistant cells that are present. Ignoring growth between doses, what percentage of the living bacteria are resistant after @{n} doses?
        number:
          answer: 100 * r / (r + s)
          unit: '%'
          slips:
            - value: 100 * r / s
              why: That compares the resistant cells with the sensitive ones. A share is taken out of both together.
            - value: 100 / 2^n
              why: That is the share of the original resistant cells that survive, not their share of the survivors.
        verify: v = iterate(f(x) = x - x .* [0.9, 0.5], [S, R], n); near(answer / 100, v[2] / sum(v))
        steps:
          - title: Follow the sensitive cells
            text: |
              Each dose leaves a tenth of them.
              $$\frac{@{commas(S)}}{10^@{n}} = @{commas(s)}$$
          - title: Follow the resistant cells
            text: |
              Each dose leaves half of them.
              $$\frac{@{commas(R)}}{2^@{n}} = @{commas(r)}$$
          - title: Find the resistant share of the survivors
            text: |
              Both kinds have declined, but at very different rates.
              $$\frac{@{r}}{@{r} + @{s}} = @{100 * r / (r + s)}\%$$
              If these cells regrow, the infection will be harder to treat.
        takeaway: A type can become more common while its numbers fall, as long as its rivals fall faster.
      - id: cost-of-resistance
        title: After the drug is withdrawn
        skill: 2
        kind: chain
        prompt: |
          Resistant and sensitive bacteria grow together in a large flask that is regularly given fresh food. An antibiotic is present only until day 4. In a second flask, the resistant strain is grown **alone** with no drug, and on day 20 it is still 100% resistant. What best explains the fall in the graph?
        figures:
          - alt: In the mixed flask, the resistant share rises from 5 percent to 95 percent by day 4, then falls gradually to about 15 percent by day 20.
            plot: |
              x 0..20 "Day" step=4
              y 0..100 "Resistant cells in the mix (%)" step=25
              axes height=140
              curve 0,5 1,18 2,50 3,82 4,95 8,86 12,65 16,36 20,15
        choice:
          right: Without the drug, sensitive cells reproduce faster
          wrong:
            - text: Cells discard resistance when they no longer need it
              why: Then the strain that was grown alone without the drug would have lost its resistance too.
            - text: Resistant cells cannot stay alive without the drug
              why: They live for 20 days without it in the second flask.
            - text: Sensitive cells have learned to tolerate the drug
              why: There is no drug to tolerate after day 4, and cells that gained resistance would raise the curve.
        steps:
          - title: List the ways in which a share can fall
            text: |
              Resistant cells could be turning into sensitive ones, or dying out by themselves, or being outgrown.
          - title: Use the second flask
            text: |
              Alone and with no drug, the resistant strain survives and stays resistant. The fall happens only when it has competitors.
          - title: Explain the competition
            text: |
              About 5% of the cells were still sensitive on day 4. If resistance costs energy, they divide faster once the drug has gone, and gradually take over.
        takeaway: An unused trait fades because its carriers are outbred, not because they stop needing it.
  - id: ancestry-and-species
    title: Ancestry and Species
    cards:
      - title: Two reasons to look alike
        text: |
          **Homologous** structures are alike because they were inherited from a common ancestor. They share an underlying plan even when they do different jobs, like the bones of your arm and of a cat's foreleg. A **vestigial** structure is a reduced leftover of such a plan.

          **Analogous** structures are alike because separate lineages adapted to the same task, which is **convergent evolution**. They match in what the task demands, but differ in construction. The best evidence of ancestry is therefore a shared detail that the job does not require.
      - title: What keeps species apart
        text: |
          Two populations belong to one **species** if they interbreed in nature and have fertile offspring.

          Some barriers act before fertilization. The two may breed in different places (**habitat**) or at different times (**temporal**), or ignore each other's courtship (**behavioral**). Their parts may not fit (**mechanical**), or their sperm and eggs may not fuse (**gametic**).

          Others act afterward. The hybrids may die young (**inviability**), or be healthy but unable to breed (**sterility**), like a mule. To name a barrier, find the earliest step that fails.
    problems:
      - id: four-barriers
        title: Four pairs that do not mix
        skill: 4
        prompt: |
          Each case describes two related species that live in the same region. Match it to the barrier between them.
        match:
          - left: Fireflies answer only their own flash pattern
            right: Behavioral
            why: They meet, but do not recognize each other as mates.
          - left: One pine sheds pollen in February, one in April
            right: Temporal
            why: The cones of one are not ready when the other's pollen is in the air.
          - left: Urchin sperm reach the eggs but cannot bind
            right: Gametic
            why: The sex cells meet, but no zygote forms.
          - left: Crossed frog eggs divide, then die
            right: Hybrid inviability
            why: A zygote forms, but it cannot complete its development.
        steps:
          - title: List the steps on the way to offspring
            text: |
              Two organisms must be ready at the same time, accept each other, join their gametes and produce an embryo that lives.
          - title: Find the cases in which gametes never meet
            text: |
              The pines miss each other in time. The fireflies are active together, but fail at courtship.
          - title: Sort the other two by whether a zygote forms
            text: |
              The urchins' gametes do not fuse. The frogs' do, and it is the hybrid that fails.
        takeaway: A reproductive barrier is named for the step at which breeding breaks down.
      - id: same-plan-or-same-job
        title: Why two structures are alike
        skill: 3
        variants:
          - {obs: 'A mole digs with its forelimb, and a seal swims with its own. Each limb has one upper bone, two lower bones, a wrist and five digits, and develops from the same part of the embryo.', key: hom, job: 'Digging and swimming are different tasks, and neither calls for this particular set of bones.', build: 'The two limbs match bone for bone and develop in the same way.', res: 'A shared plan that the jobs do not explain was inherited from a common ancestor. The limbs are homologous.'}
          - {obs: 'A mole and a mole cricket both dig with broad, clawed front limbs. One limb has bones inside its muscles. The other has muscles inside a jointed shell. Most close relatives of each animal have slender walking legs.', key: ana, job: 'Both limbs dig, and any digger gains from a broad, clawed shovel.', build: 'Beneath the outline they are built in opposite ways, and the relatives of each lack the shovel.', res: 'The same task has shaped different starting materials. The shovels are analogous.'}
        prompt: |
          @{obs} What best explains the likeness between the two limbs?
        choice:
          pick: key
          options:
            - id: hom
              text: Both inherited it from a common ancestor
              why: An inherited shovel would be built in the same way in both, and their relatives would tend to share it.
            - id: ana
              text: Similar selection produced it in each lineage
              why: These limbs are selected for different jobs, so selection cannot explain why their bones match.
            - id: use
              text: Each animal's own efforts shaped the limb that it passed on
              why: Changes that come from using a limb are not written into the genes, so they are not inherited.
            - id: desc
              text: One of the two animals is descended from the other
              why: Both are living species at the tips of their own branches. Neither is the other's ancestor.
        steps:
          - title: Ask whether the job explains the likeness
            text: |
              @{job}
          - title: Compare how the limbs are built
            text: |
              @{build}
          - title: Choose between ancestry and convergence
            text: |
              @{res}
        takeaway: The same plan in different jobs suggests ancestry, and the same job with different plans suggests convergence.
      - id: two-monkeyflowers
        title: Two flowers that rarely cross
        skill: 4
        kind: chain
        variants:
          - {mo: 'June', vis: 'Hummingbirds', hand: 'healthy, fertile plants', key: poll, wild: 'They flower together, but different animals visit them, so pollen is seldom carried from one to the other.', lab: 'Pollen that is moved by hand gives fertile plants, so nothing fails once it arrives.', res: 'The only step that fails is the delivery of pollen.'}
          - {mo: 'September', vis: 'Bees', hand: 'healthy, fertile plants', key: time, wild: 'The same bees visit both, but one has finished flowering months before the other starts.', lab: 'Pollen that is moved by hand gives fertile plants, so nothing fails once it arrives.', res: 'The only obstacle is that they are never in flower together.'}
          - {mo: 'June', vis: 'Bees', hand: 'healthy plants that make no seeds or pollen', key: ster, wild: 'They flower together and share their bees, so pollen can pass between them.', lab: 'Hybrids form and grow well, but cannot reproduce.', res: 'Genes get as far as the hybrids and no farther.'}
        prompt: |
          Two wildflower species grow side by side, but almost no genes pass between them.

          | Feature | Species P | Species Q |
          |---|---|---|
          | Flowers in | June | @{mo} |
          | Visited by | Bees | @{vis} |

          A botanist moves pollen between them by hand, storing it if necessary, and gets @{hand}. What keeps the species apart in the wild?
        choice:
          pick: key
          options:
            - id: poll
              text: The behavior of their pollinators
              why: Bees visit both species, so the pollinators do not separate them.
            - id: time
              text: The timing of their reproduction
              why: Both species flower in June.
            - id: ster
              text: The sterility of their hybrids
              why: The hybrids that were made by hand are fertile.
            - id: gam
              text: The failure of their gametes to fuse
              why: Crossing by hand gives offspring, so sperm and egg do fuse.
        steps:
          - title: Ask whether pollen can pass between them in the wild
            text: |
              @{wild}
          - title: Use the cross to test the later steps
            text: |
              @{lab}
          - title: Name the step that fails
            text: |
              @{res}
        takeaway: Crossing by hand bypasses the early barriers and shows whether any later ones exist.
      - id: desert-lookalikes
        title: Three plants and two kinds of likeness
        skill: 3
        kind: chain
        prompt: |
          Plants P and Q grow in deserts on different continents. Plant R grows in a wet forest.

          | Feature | P | Q | R |
          |---|---|---|---|
          | Stem stores water | Yes | Yes | No |
          | Broad leaves | No | No | Yes |
          | Chambers in fruit | 1 | 3 | 3 |
          | Flowers in tiny cups | No | Yes | Yes |

          Which two are probably the closest relatives, and why?
        choice:
          right: Q and R, since habitat does not explain what they share
          wrong:
            - text: P and Q, since the features that they share are vital for survival
              why: Features that are vital in a desert are just the ones that selection can produce twice.
            - text: P and Q, since close relatives must live in similar habitats
              why: Relatives often spread into different habitats, and unrelated plants share the same one.
            - text: P and R, since Q gained its features by convergence
              why: P and R match in none of the four features, so nothing here links them.
        steps:
          - title: List what each pair shares
            text: |
              P and Q share a fleshy stem and a lack of broad leaves. Q and R share details of the fruit and flowers. A simple count is tied at two each.
          - title: Ask which likenesses the environment could cause
            text: |
              Any desert plant gains from storing water and losing leaves, so P and Q could easily have converged.
          - title: Weigh the remaining evidence
            text: |
              Q and R live in very different places, and neither place demands a three-chambered fruit or cupped flowers. Common ancestry is the likelier cause.
        takeaway: Likenesses that a shared way of life cannot explain are the best guide to kinship.
      - id: count-the-species
        title: How many species of cricket
        skill: 4
        kind: chain
        variants:
          - {r: [Fertile, Sterile, None, Sterile, None, None], ans: 3, mate: 2, fert: 'Only the cross of P with Q gives fertile young.', groups: 'P and Q form one species. R is a second, and S is a third.'}
          - {r: [Sterile, Fertile, Sterile, Sterile, Fertile, Sterile], ans: 2, mate: 1, fert: 'P with R gives fertile young, and so does Q with S.', groups: 'P and R form one species, and Q and S form another.'}
          - {r: [Sterile, None, None, None, None, Sterile], ans: 4, mate: 2, fert: 'None of the six crosses gives fertile young.', groups: 'No two populations can exchange genes, so each is a species of its own.'}
        prompt: |
          Four populations of cricket look alike, and each breeds normally within itself. The table shows the young that result where two of them meet in the wild.

          | Pair | Young |
          |---|---|
          | P and Q | @{r[1]} |
          | P and R | @{r[2]} |
          | P and S | @{r[3]} |
          | Q and R | @{r[4]} |
          | Q and S | @{r[5]} |
          | R and S | @{r[6]} |

          Judging by their ability to exchange genes, how many species are there?
        number:
          answer: ans
          slips:
            - value: mate
              why: That joins populations whose young are sterile. Sterile hybrids pass no genes on, so their parents are separate species.
        verify: 'answer == 4 - countOf(f(x) = r[x] == "Fertile", 1, 6)'
        steps:
          - title: Decide which results let genes flow
            text: |
              Having no young is a barrier, and so is having sterile young. Only fertile young carry genes from one population into another.
          - title: Find those results in the table
            text: |
              @{fert}
          - title: Group the populations
            text: |
              @{groups} That makes @{ans}.
        takeaway: Populations are one species only if their offspring can themselves reproduce.
  - id: trees-of-life
    title: Reading and Building Trees
    cards:
      - title: Follow the branches back
        text: |
          In a **phylogenetic tree**, time runs from the root to the tips, and each fork is a common ancestor. The more recently two lines meet, the closer the relationship. Branches can swivel at any fork, so the order of the tips means nothing.

          Here the cat and dog are closest, and the horse is equally related to both. A **clade** is one ancestor with **all** of its descendants, such as cat, dog and horse.
        figures:
          - alt: The opossum branches off earliest, then the horse, leaving the cat and dog as a pair.
            diagram: |
              height 110
              line 0,2.1 1,2.1
              line 6,3 1,3 1,1.25 2.6,1.25
              line 6,2 2.6,2 2.6,0.5 4.2,0.5
              line 6,1 4.2,1 4.2,0 6,0
              text 6.1,3 "Opossum" right
              text 6.1,2 "Horse" right
              text 6.1,1 "Cat" right
              text 6.1,0 "Dog" right
      - title: Group by what is new
        text: |
          A **cladogram** groups species by shared **derived** traits, the novelties that arose within the group. To see which state is old, look at an **outgroup**, a relative that branched off earlier. Sharing the old state is no evidence of close kinship.

          With a frog as the outgroup, hair unites the platypus, kangaroo and mouse. Live birth then unites just the kangaroo and mouse. If traits conflict, one may have evolved twice, so prefer the tree that needs the **fewest changes**.
    problems:
      - id: nearest-on-the-tree
        title: The closest relatives of one species
        skill: 5
        variants:
          - {t: [Salmon, Frog, Lizard, Crocodile, Sparrow], a: salmon, b: frog, c: lizard, d: crocodile, f: sparrow}
          - {t: [Moss, Fern, Pine, Lily, Oak], a: moss, b: fern, c: pine, d: lily, f: oak}
        prompt: |
          According to this tree, which is most closely related to the **@{c}**?
        figures:
          - alt: The @{a} branches off earliest, then the @{b}, then the @{c}, leaving the @{d} and the @{f} as a pair. The tips are in that order from the top.
            diagram: |
              height 140
              line 0,3.1 0.8,3.1
              line 6,4 0.8,4 0.8,2.1 2,2.1
              line 6,3 2,3 2,1.25 3.2,1.25
              line 6,2 3.2,2 3.2,0.5 4.4,0.5
              line 6,1 4.4,1 4.4,0 6,0
              text 6.1,4 "@{t[1]}" right
              text 6.1,3 "@{t[2]}" right
              text 6.1,2 "@{t[3]}" right
              text 6.1,1 "@{t[4]}" right
              text 6.1,0 "@{t[5]}" right
        choice:
          right: The @{d} and the @{f} equally
          wrong:
            - text: The @{b} and the @{d} equally
              why: Both are drawn next to it, but its line meets that of the @{b} at an older fork.
            - text: The @{d}, more than any of the others
              why: The @{f} joins it at the very same fork. Those two tips could swap places without changing the tree.
            - text: The @{b}, more than any of the others
              why: The @{b} had already branched off when the @{c} still shared an ancestor with two other species.
        steps:
          - title: Trace the species back to its nearest fork
            text: |
              Moving toward the root from the @{c}, the first fork is its most recent ancestor shared with any other tip.
          - title: Follow the other branch from that fork
            text: |
              It leads to both the @{d} and the @{f}, which split from each other only later.
          - title: Compare with the remaining species
            text: |
              Reaching the @{b} or the @{a} means going back to older forks, so they are more distant.
        takeaway: A species is equally related to everything on the other side of its nearest fork.
      - id: branching-order
        title: A cladogram from three traits
        skill: 6
        variants:
          - {P: ['Yes', 'No', 'Yes'], Q: ['No', 'No', 'No'], R: ['Yes', 'Yes', 'Yes'], S: ['No', 'No', 'Yes'], a: Q, b: S, c: P, d: R}
          - {P: ['No', 'No', 'Yes'], Q: ['Yes', 'Yes', 'Yes'], R: ['Yes', 'No', 'Yes'], S: ['No', 'No', 'No'], a: S, b: P, c: R, d: Q}
        prompt: |
          A mouse has four limbs, hair and jaws. The table scores four other vertebrates. Their common ancestor had none of these traits, and each trait arose once and was never lost.

          | Species | Limbs | Hair | Jaws |
          |---|---|---|---|
          | P | @{P[1]} | @{P[2]} | @{P[3]} |
          | Q | @{Q[1]} | @{Q[2]} | @{Q[3]} |
          | R | @{R[1]} | @{R[2]} | @{R[3]} |
          | S | @{S[1]} | @{S[2]} | @{S[3]} |

          Order the species by when they split from the mouse's lineage, **earliest** first.
        order:
          - text: Species @{a}
            why: It has none of the traits, so it split off before jaws arose.
          - text: Species @{b}
            why: It split off after jaws arose but before limbs.
          - text: Species @{c}
            why: It split off after limbs arose but before hair.
          - text: Species @{d}
            why: It shares all three novelties with the mouse.
        steps:
          - title: Put the traits in order of age
            text: |
              An older trait has been passed to more branches. Three of the species have jaws, two have limbs and one has hair.
          - title: See what each species missed
            text: |
              A lineage has only the traits that arose before it split off. Species @{a} missed all three, @{b} has only jaws, and @{c} has jaws and limbs.
          - title: Place the closest relative
            text: |
              Species @{d} was still on the mouse's line when hair arose. The order is @{a}, @{b}, @{c}, @{d}.
        takeaway: When traits arise once and are kept, the longer two lineages stayed together, the more novelties they share.
      - id: smallest-clade
        title: The smallest group that holds two species
        skill: 5
        kind: chain
        variants:
          - {x: R, y: S, ix: 3, iy: 4, ans: 4, fork: 'the fork where R splits from the line to S, T and U', all: 'R, S, T and U'}
          - {x: Q, y: R, ix: 2, iy: 3, ans: 6, fork: 'the root, although their tips are neighbors', all: 'P, Q, R, S, T and U'}
          - {x: S, y: T, ix: 4, iy: 5, ans: 3, fork: 'the fork where S splits from the line to T and U', all: 'S, T and U'}
        prompt: |
          The tree shows six species of snake. Species @{x} and @{y} are found to have the same unusual venom protein. Assume that it evolved only once and was never lost. At least how many of the six species must have it, counting these two?
        figures:
          - alt: The root splits into two groups. One holds P and Q. In the other, R branches off, then S, leaving T and U as a pair.
            diagram: |
              height 160
              line 0,3.3 0.8,3.3
              line 4,4.5 0.8,4.5 0.8,2.1 2.2,2.1
              line 7,5 4,5 4,4 7,4
              line 7,3 2.2,3 2.2,1.25 3.7,1.25
              line 7,2 3.7,2 3.7,0.5 5.3,0.5
              line 7,1 5.3,1 5.3,0 7,0
              text 7.1,5 "P" right
              text 7.1,4 "Q" right
              text 7.1,3 "R" right
              text 7.1,2 "S" right
              text 7.1,1 "T" right
              text 7.1,0 "U" right
        number:
          answer: ans
          slips:
            - value: '2'
              why: That treats @{x} and @{y} as a pair because their tips are neighbors. Their common ancestor has other descendants too.
        verify: 'lo = [1, 1, 3, 4, 5]; hi = [6, 2, 6, 6, 6]; size(k) = (lo[k] <= ix and hi[k] >= iy) ? hi[k] - lo[k] + 1 : 99; answer == min(size(1), size(2), size(3), size(4), size(5))'
        steps:
          - title: Decide where a single origin must lie
            text: |
              If the protein arose once, both species inherited it. So their most recent common ancestor already had it.
          - title: Find that ancestor
            text: |
              Traced backward, the lines of @{x} and @{y} meet at @{fork}.
          - title: Collect all of its descendants
            text: |
              The protein was never lost, so the whole clade has it: @{all}. That is @{ans} species.
        takeaway: A trait that arose once and was never lost marks a whole clade.
      - id: odd-tree-out
        title: Three drawings of a family
        skill: 5
        kind: chain
        variants:
          - {a: [W, X, Y, Z], b: [Y, Z, X, W], c: [W, Z, Y, X], key: three, pairs: 'Trees 1 and 2 pair Y with Z. Tree 3 pairs Y with X.', rest: 'In trees 1 and 2, X joins that pair next and W last, so they agree at every fork.', odd: 3}
          - {a: [W, X, Y, Z], b: [X, Y, Z, W], c: [W, X, Z, Y], key: two, pairs: 'Trees 1 and 3 pair Y with Z. Tree 2 pairs Y with X.', rest: 'In trees 1 and 3, X joins that pair next and W last, so they agree at every fork.', odd: 2}
          - {a: [W, X, Y, Z], b: [W, X, Y, Z], c: [Z, Y, W, X], key: one, pairs: 'Trees 2 and 3 pair W with X. Tree 1 pairs Y with Z.', rest: 'In trees 2 and 3, Y joins that pair next and Z last, so they agree at every fork.', odd: 1}
        prompt: |
          Three students draw trees for species W, X, Y and Z, with the root at the bottom. Which tree, if any, shows different relationships from the other two?
        figures:
          - alt: In tree 1, @{a[1]} branches off earliest, then @{a[2]}, leaving @{a[3]} and @{a[4]}. In tree 2, @{b[1]} and @{b[2]} are a pair, joined by @{b[3]} and then @{b[4]}. In tree 3, @{c[1]} branches off earliest, then @{c[2]}, leaving @{c[3]} and @{c[4]}.
            diagram: |
              height 140
              line 0,3 0,0.6 1.75,0.6 1.75,1.4
              line 1,3 1,1.4 2.5,1.4 2.5,2.2
              line 2,3 2,2.2 3,2.2 3,3
              line 0.9,0.6 0.9,0
              text 0,3.5 "@{a[1]}"
              text 1,3.5 "@{a[2]}"
              text 2,3.5 "@{a[3]}"
              text 3,3.5 "@{a[4]}"
              text 1.5,-0.7 "Tree 1"
              line 8,3 8,0.6 6.25,0.6 6.25,1.4
              line 7,3 7,1.4 5.5,1.4 5.5,2.2
              line 6,3 6,2.2 5,2.2 5,3
              line 7.1,0.6 7.1,0
              text 5,3.5 "@{b[1]}"
              text 6,3.5 "@{b[2]}"
              text 7,3.5 "@{b[3]}"
              text 8,3.5 "@{b[4]}"
              text 6.5,-0.7 "Tree 2"
              line 10,3 10,0.6 11.75,0.6 11.75,1.4
              line 11,3 11,1.4 12.5,1.4 12.5,2.2
              line 12,3 12,2.2 13,2.2 13,3
              line 10.9,0.6 10.9,0
              text 10,3.5 "@{c[1]}"
              text 11,3.5 "@{c[2]}"
              text 12,3.5 "@{c[3]}"
              text 13,3.5 "@{c[4]}"
              text 11.5,-0.7 "Tree 3"
        choice:
          pick: key
          shuffle: false
          options:
            - id: one
              text: Tree 1
              why: 'Swiveling its branches turns it into tree @{key == "three" ? 2 : 3}, so those two say the same thing.'
            - id: two
              text: Tree 2
              why: 'It leans the other way, but it has the same groups as tree @{key == "three" ? 1 : 3}.'
            - id: three
              text: Tree 3
              why: 'Its tips are in a different order, but it has the same groups as tree @{key == "two" ? 1 : 2}.'
            - id: none
              text: None, as all three agree
              why: They have the same pattern of forks, but they do not all put the same two species in the closest pair.
        steps:
          - title: Decide what to compare
            text: |
              A tree says only which species are grouped with which. Its lean and the order of its tips can change freely.
          - title: Find the closest pair in each tree
            text: |
              @{pairs}
          - title: Check the deeper forks
            text: |
              @{rest} Tree @{odd} is the one that differs.
        takeaway: Two trees are the same if they contain the same clades, however they are drawn.
      - id: conflicting-traits
        title: Traits that disagree
        skill: 6
        kind: chain
        prompt: |
          Three fish species are compared with an outgroup, which has **none** of these traits.

          | Trait | P | Q | R |
          |---|---|---|---|
          | Barbels | Yes | Yes | Yes |
          | Fused teeth | No | Yes | Yes |
          | Extra fin ray | No | Yes | Yes |
          | Stripes | Yes | Yes | No |

          Which account needs the fewest evolutionary changes?
        choice:
          right: Q and R are closest, and stripes arose twice
          wrong:
            - text: P and Q are closest, and stripes arose once
              why: That saves one change for stripes, but the teeth and the fin ray then each need two, for 6 in all.
            - text: P and R are closest, and barbels arose once
              why: All three have barbels, so barbels favor no pair. Each of the other traits then needs two changes, for 7 in all.
            - text: Q and R are closest, and barbels arose twice
              why: The pair is right, but one origin in the ancestor of all three explains the barbels.
        steps:
          - title: Set aside what cannot separate the three
            text: |
              All of them have barbels. That takes one change on any tree.
          - title: See which pair each other trait supports
            text: |
              The teeth and the fin ray unite Q with R. Stripes unite P with Q. A trait costs one change if it fits the tree, and two if it does not.
          - title: Count the changes on each tree
            text: |
              Pairing Q with R costs $1 + 1 + 1 + 2 = 5$. Pairing P with Q costs $1 + 2 + 2 + 1 = 6$, and P with R costs $1 + 2 + 2 + 2 = 7$.
          - title: Explain the trait that does not fit
            text: |
              On the best tree, stripes arose separately in P and Q. One gain followed by a loss in R would be just as short.
        takeaway: When traits conflict, choose the tree that needs the fewest changes in total.
