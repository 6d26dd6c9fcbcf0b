skills:
  - Estimate the size of a population by marking and recapturing
  - Calculate growth with and without a carrying capacity
  - Name an interaction from its effect on each species
  - Predict how the loss of one species spreads through a food web
  - Work out how much energy reaches a higher trophic level
  - Follow nitrogen through an ecosystem
lessons:
  - id: counting-and-growing
    title: Counting and Growing
    cards:
      - title: Mark, release, recapture
        text: |
          To count animals that hide, mark $M$ of them and let them mix with the rest. Then catch $C$ and count the $R$ that have marks. The marked share of this catch should equal the marked share of the whole population, $N$.
          $$\frac{R}{C} = \frac{M}{N}$$
          If you mark 20 crabs and later find that a quarter of a catch is marked, there are about $20 \times 4 = 80$. This assumes that marks stay on, and that marked animals survive and are caught just like the others.
      - title: Growth feeds on itself
        text: |
          With plenty of resources, each individual adds the same number of offspring, so the population is multiplied by the same factor every year. This is **exponential growth**.

          If births add 30% a year and deaths remove 20%, the factor is 1.1. A herd of 100 becomes 110, and then
          $$110 \times 1.1 = 121$$
          Each year's gain is larger than the last.
      - title: Growth meets a limit
        text: |
          A habitat can support only so many, its **carrying capacity**, $K$. In **logistic growth**, a population of size $N$ grows at the rate
          $$rN\left(1 - \frac{N}{K}\right)$$
          Here $r$ is the rate per individual when there is no crowding, and the bracket is the share of the capacity that is still free. With $r = 0.5$, $K = 200$ and $N = 40$, that is $0.5(40)(0.8) = 16$ a year. Growth is fastest at half of $K$.
        figures:
          - alt: An exponential curve climbs ever more steeply. A logistic curve starts in the same way but levels off at K.
            plot: |
              x 0..14 "Time" bare
              y 0..280 "Population" bare
              axes height=120
              fn 10*exp(0.5*x) "Exponential" dashed at=5 left
              fn 200/(1 + 19*exp(-0.5*x)) "Logistic" at=8 below-right
              ytick 200 "K"
    problems:
      - id: recapture-estimate
        title: How many live in the pond
        skill: 1
        variants:
          - {who: newts, M: 40, C: 60, R: 8}
          - {who: crayfish, M: 75, C: 80, R: 12}
          - {who: turtles, M: 30, C: 36, R: 9}
        prompt: |
          An ecologist marks @{M} @{who} and returns them to their pond. A week later she catches @{C}, of which @{R} are marked. Estimate the number of @{who} in the pond.
        number:
          answer: M * C / R
          slips:
            - value: M + C - R
              why: That counts only the animals that she has seen. Many were never caught.
            - value: M * (C - R) / R
              why: That estimates the unmarked animals only. The @{M} marked ones live there too.
        verify: near(C * (M / answer), R)
        steps:
          - title: Find the marked share of the second catch
            text: |
              Marks are on @{R} of the @{C}, which is $@{frac(R, C)}$ of the catch.
          - title: Apply that share to the whole pond
            text: |
              If the animals have mixed, the @{M} marked ones are the same share of the population, $N$.
              $$\frac{@{M}}{N} = \frac{@{R}}{@{C}}$$
          - title: Solve for the population
            text: |
              Cross-multiplying gives $@{R}N = @{M} \times @{C}$.
              $$N = \frac{@{M * C}}{@{R}} = @{M * C / R}$$
        takeaway: The rarer the marks are in the second catch, the larger the population must be.
      - id: unchecked-growth
        title: A population with room to spare
        skill: 2
        variants:
          - {N: 400, b: 70, d: 20, t: 3}
          - {N: 250, b: 35, d: 15, t: 3}
          - {N: 160, b: 80, d: 30, t: 4}
        let:
          k: 1 + (b - d) / 100
        prompt: |
          An island has @{N} wild pigs and far more food than they need. Each year, births equal @{b}% of the population at the start of that year, and deaths equal @{d}% of it. None arrive or leave. How many pigs will there be after @{t} years?
        number:
          answer: round(N * k^t)
          slips:
            - value: N * (1 + t * (b - d) / 100)
              why: That adds the first year's gain every year. The new pigs breed too, so the gain grows.
            - value: N * (1 + b / 100)^t
              why: That counts the births but leaves out the deaths.
        verify: near(answer, iterate(f(x) = x + x * b / 100 - x * d / 100, N, t))
        steps:
          - title: Combine births and deaths
            text: |
              The net gain is $@{b} - @{d} = @{b - d}$ pigs for every 100, so each year multiplies the population by @{k}.
          - title: Apply that factor once for each year
            text: |
              Each year starts from the total that the last one reached.
              $$@{N} \times @{k}^@{t} = @{round(N * k^t)}$$
          - title: Check that the gains are growing
            text: |
              The first year adds @{round(N * (k - 1))} pigs and the last adds @{round(N * k^(t - 1) * (k - 1))}, as exponential growth requires.
        takeaway: A steady percentage gain multiplies a population, so the number added rises every year.
      - id: biased-estimate
        title: When an assumption fails
        skill: 1
        kind: chain
        variants:
          - {ev: 'Some of the marks rub off before the second catch.', key: hf, eff: 'Some mice that were marked are now counted as unmarked, so too few marks are found.', dir: 'Dividing by too small a number makes the estimate too high.', num: 5}
          - {ev: 'Mice that were caught once have learned that the traps hold food, and enter them more readily than the others.', key: lm, eff: 'Marked mice are more likely to be caught than the rest, so too many marks are found.', dir: 'Dividing by too large a number makes the estimate too low.', num: 20}
        prompt: |
          A student estimates the number of mice in a barn by marking and recapturing them. @{ev} How is her estimate affected?
        choice:
          pick: key
          options:
            - id: hf
              text: Too high, as she finds too few marks
              why: Marked mice are drawn to the traps, so they make up too much of the catch, not too little.
            - id: lm
              text: Too low, as she finds too many marks
              why: Losing marks can only reduce the number that she finds.
            - id: lf
              text: Too low, as she finds too few marks
              why: Finding few marks suggests that they are spread through a large population, which raises the estimate.
            - id: hm
              text: Too high, as she finds too many marks
              why: Finding many marks suggests that most of the population is marked, which lowers the estimate.
        steps:
          - title: See what happens to the second catch
            text: |
              @{eff}
          - title: Find where that count enters the estimate
            text: |
              The estimate is $N = MC/R$, with the recaptured marks, $R$, on the bottom. @{dir}
          - title: Check with simple numbers
            text: |
              With 50 marked and 40 caught, 10 marks would give $2000/10 = 200$ mice. Finding @{num} instead gives $2000/@{num} = @{2000 / num}$.
        takeaway: Anything that hides marked animals inflates the estimate, and anything that favors catching them shrinks it.
      - id: same-growth-twice
        title: Two sizes with the same growth
        skill: 2
        kind: chain
        variants:
          - {K: 500, N: 100, r: 0.5}
          - {K: 800, N: 200, r: 0.4}
          - {K: 600, N: 150, r: 0.4}
        let:
          g: r * N * (1 - N / K)
        prompt: |
          A herd of elk follows the logistic curve shown, growing at the rate $rN(1 - N/K)$ with $r = @{r}$ per year. At the marked point it has @{N} elk. At what **larger** size will it be adding elk at the same rate as it is there?
        figures:
          - alt: An S-shaped curve passes through a marked point at @{N} elk and levels off at @{K}.
            plot: |
              x 0..25 "Time (years)" step=5
              y 0..900 "Elk" step=100
              fn @{K}/(1 + @{K / N - 1}*exp(-@{r}*(x - 5)))
              point 5,@{N}
        number:
          answer: K - N
          unit: elk
          slips:
            - value: K / 2
              why: That is where growth is fastest, so it is faster there than at @{N}.
            - value: K
              why: At the carrying capacity the herd is at its largest, but it is not growing at all.
        verify: near(answer, root(f(x) = x * (1 - x / K) - N * (1 - N / K), K / 2, K))
        steps:
          - title: Read the carrying capacity
            text: |
              The curve levels off at $K = @{K}$ elk.
          - title: Find the growth at the marked point
            text: |
              The share of the capacity that is free is $1 - @{N}/@{K} = @{1 - N / K}$. In elk per year, the growth is
              $$@{r} \times @{N} \times @{1 - N / K} = @{round(g)}$$
          - title: Swap the breeders and the free places
            text: |
              The rate depends on the product of the elk, $N$, and the free places, $K - N$. Now those are @{N} and @{K - N}. The product is the same with @{K - N} elk and @{N} free places.
          - title: Check the larger herd
            text: |
              Its free share is $@{N}/@{K} = @{N / K}$.
              $$@{r} \times @{K - N} \times @{N / K} = @{round(g)}$$
        takeaway: Logistic growth is slow when breeders are few, and equally slow when free places are equally few.
      - id: survey-then-forecast
        title: From a survey to a growth rate
        skill: 2
        kind: chain
        variants:
          - {M: 60, C: 50, R: 10, K: 1200, r: 0.4}
          - {M: 80, C: 90, R: 12, K: 1000, r: 0.3}
          - {M: 100, C: 120, R: 15, K: 1000, r: 0.5}
        let:
          N: M * C / R
        prompt: |
          A lake can support $K = @{K}$ trout. Biologists tag @{M} trout, and a few days later find @{R} tags in a catch of @{C}. The population, $N$, grows at the rate $rN(1 - N/K)$, with $r = @{r}$ per year. About how fast is it growing now?
        choice:
          show: '@{fix(it, 0)} trout a year'
          right: {value: r * N * (1 - N / K)}
          wrong:
            - value: r * N
              why: That is growth with no crowding, but @{100 * N / K}% of the lake's capacity is already in use.
            - value: r * C * (1 - C / K)
              why: That takes the catch of @{C} as the whole population. It is only a sample.
            - value: r * N * N / K
              why: That multiplies by the share of the capacity that is used, where the formula needs the share that is free.
        verify: n = root(f(x) = M / x - R / C, 1, K); near(answer, slope(p(t) = K / (1 + (K / n - 1) * exp(-r * t)), 0), 0.001)
        steps:
          - title: Estimate the present population
            text: |
              The @{M} tagged trout should be the same share of the lake as of the catch.
              $$N = \frac{@{M} \times @{C}}{@{R}} = @{N}$$
          - title: Find how much room is left
            text: |
              The free share of the capacity is
              $$1 - \frac{@{N}}{@{K}} = @{fix(1 - N / K, 2)}$$
          - title: Scale the uncrowded growth by that share
            text: |
              In trout per year, the rate is
              $$@{r} \times @{N} \times @{fix(1 - N / K, 2)} = @{round(r * N * (1 - N / K))}$$
        takeaway: A forecast of growth needs the size of the whole population, not the size of a sample.
  - id: living-together
    title: Living Together
    cards:
      - title: Score each partner
        text: |
          To name an interaction, ask whether each species does better (+), worse (−) or the same (0) with the other present.

          | Interaction | Effects |
          |---|---|
          | Mutualism | + and + |
          | Commensalism | + and 0 |
          | Competition | − and − |
          | Predation, parasitism | + and − |

          A predator kills its prey, while a parasite lives at the expense of a host that stays alive. What counts is the net effect on survival and offspring, which can change with the conditions.
      - title: Follow the arrows
        text: |
          In a **food web**, each arrow points from the food to its eater. When a species is lost, its prey tend to increase and its predators to decline. A predator with no other food suffers most.

          The effects then travel on. Without wolves, elk increase, and so willows decline. Beavers, which also need willows, decline too, although no arrow here joins them to the wolves.
        figures:
          - alt: Willows are eaten by elk and by beavers. Elk are eaten by wolves.
            graph: |
              digraph {
                rankdir=LR; node [shape=box]; ranksep=0.35
                Willows -> Elk -> Wolves; Willows -> Beavers
              }
    problems:
      - id: four-partnerships
        title: Four pairs of species
        skill: 3
        prompt: |
          Match each case to the kind of interaction.
        match:
          - left: A bat drinks nectar and spreads pollen
            right: Mutualism
            why: The bat is fed, and the plant is pollinated.
          - left: An egret eats insects that a cow stirs up
            right: Commensalism
            why: The egret gains, and the cow is neither helped nor harmed.
          - left: Mistletoe draws sap from a living oak
            right: Parasitism
            why: The mistletoe gains at the expense of a host that stays alive.
          - left: Two owl species need the same few holes
            right: Competition
            why: Each would raise more young if the other were absent.
        steps:
          - title: Look for a case in which nobody gains
            text: |
              Every hole that one owl takes is lost to the other, so both are worse off.
          - title: In the others, find the obvious winner
            text: |
              The bat, the egret and the mistletoe all get food or water.
          - title: Score each winner's partner
            text: |
              The flower gains, the cow is unaffected, and the oak loses. Those are mutualism, commensalism and parasitism.
        takeaway: An interaction is named by its effect on both partners, so score them one at a time.
      - id: who-loses-most
        title: A meadow loses one species
        skill: 4
        variants:
          - {gone: grasshoppers, key: frog, eat: 'Arrows lead from the grasshoppers to the frogs and the shrews.', alt: 'Shrews can also eat snails, but frogs have no other arrow coming in.', res: Frogs}
          - {gone: snails, key: thr, eat: 'Arrows lead from the snails to the shrews and the thrushes.', alt: 'Shrews can also eat grasshoppers, but thrushes have no other arrow coming in.', res: Thrushes}
        prompt: |
          A disease wipes out the @{gone} in this food web. If no animal can add a new food to its diet, which population is likely to fall the most?
        figures:
          - alt: Plants are eaten by grasshoppers and snails. Grasshoppers are eaten by frogs and shrews. Snails are eaten by shrews and thrushes.
            graph: |
              digraph {
                layout=neato; node [shape=box]
                Plants [pos="1.3,0!"]; Grasshoppers [pos="0.55,0.75!"]; Snails [pos="2.05,0.75!"]
                Frogs [pos="0,1.5!"]; Shrews [pos="1.3,1.5!"]; Thrushes [pos="2.6,1.5!"]
                Plants -> {Grasshoppers Snails}; Grasshoppers -> {Frogs Shrews}; Snails -> {Shrews Thrushes}
              }
        choice:
          pick: key
          options:
            - id: frog
              text: The frogs
              why: Frogs eat grasshoppers, which are still there, although hungry shrews may take more of them.
            - id: thr
              text: The thrushes
              why: Thrushes eat snails, which are still there, although hungry shrews may take more of them.
            - id: shr
              text: The shrews
              why: Shrews lose one food, but they have a second to fall back on.
            - id: pl
              text: The plants
              why: That reads the arrow backward. The @{gone} eat the plants, so the plants lose an enemy.
        steps:
          - title: Find who ate the lost species
            text: |
              @{eat}
          - title: Check each for another source of food
            text: |
              @{alt}
          - title: Compare their prospects
            text: |
              @{res} lose their whole food supply, while shrews lose only part of theirs.
        takeaway: A consumer with one food is more vulnerable than a consumer with several.
      - id: plant-and-fungus
        title: One fungus in two soils
        skill: 3
        kind: chain
        variants:
          - {a: 20, b: 45, c: 70, d: 50, key: mp, rich: 'falls from 70 to 50, so the plant is harmed', name: parasitism}
          - {a: 20, b: 50, c: 70, d: 70, key: mc, rich: 'is 70 either way, so the plant is unaffected', name: commensalism}
          - {a: 15, b: 45, c: 55, d: 75, key: mm, rich: 'rises from 55 to 75, so the plant gains here too', name: mutualism}
        prompt: |
          A root fungus can live only on sugar from a plant, and it thrives on the plant in both poor and rich soil. The graph shows the plant's mean output of seeds in a large experiment. How is their interaction best described in **poor** soil and in **rich** soil?
        figures:
          - alt: In poor soil a plant makes @{a} seeds without the fungus and @{b} with it. In rich soil it makes @{c} without the fungus and @{d} with it.
            plot: |
              categories "Poor soil" "Rich soil"
              y 0..90 "Seeds per plant" step=15
              axes height=140
              bars @{a} @{c} "No fungus" values
              bars @{b} @{d} "With fungus" values
        choice:
          pick: key
          options:
            - id: mp
              text: Mutualism in poor, parasitism in rich
              why: Taking sugar is not enough to make a parasite. In rich soil the plant makes no fewer seeds with the fungus.
            - id: mc
              text: Mutualism in poor, commensalism in rich
              why: Commensalism would leave the plant unaffected, but in rich soil its seeds go from @{c} to @{d}.
            - id: mm
              text: Mutualism in both kinds of soil
              why: Plants with the fungus do well in rich soil, but no better than plants in that soil without it.
            - id: cp
              text: Mutualism in poor, competition in rich
              why: Competition harms both species, and the fungus gains from the plant in either soil.
        verify: 'b > a and answer == (d < c ? "mp" : d == c ? "mc" : "mm")'
        steps:
          - title: Score the fungus
            text: |
              It cannot live without the plant, so it gains in both soils.
          - title: Score the plant in poor soil
            text: |
              The fungus raises its seeds from @{a} to @{b}, as it might by gathering scarce minerals. Both gain, which is mutualism.
          - title: Score the plant in rich soil
            text: |
              Compare the two bars for that soil only. The count @{rich}. With the fungus gaining, that is @{name}.
        takeaway: Judge an interaction by comparing a species with and without its partner under the same conditions.
      - id: cascade-sequence
        title: A reef after the sharks have gone
        skill: 4
        kind: chain
        prompt: |
          In a model of a reef, sharks eat groupers, groupers eat parrotfish, and parrotfish graze on seaweed. Seaweed and coral compete for light. Fishing removes the sharks. Put the results in order, from cause to effect.
        order:
          - text: More groupers survive
            why: They are the only species that the sharks ate.
          - text: Parrotfish become scarce
            why: There are now more groupers hunting them.
          - text: Seaweed spreads
            why: Fewer parrotfish are grazing it.
          - text: Coral grows more slowly
            why: The extra seaweed shades it.
        steps:
          - title: Start with the direct link
            text: |
              Losing a predator helps its prey, so groupers increase.
          - title: Pass the change down the chain
            text: |
              Each feeding link reverses it. More groupers mean fewer parrotfish, and fewer parrotfish mean more seaweed.
          - title: Cross to the competitor
            text: |
              Seaweed's gain is coral's loss. The sharks had been protecting a species four links away.
        takeaway: A loss spreads one link at a time, through competition as well as through feeding.
      - id: cats-rats-birds
        title: Removing an island's cats
        skill: 4
        kind: chain
        variants:
          - {c: 20, pc: 15, r0: 200, r1: 900, pr: 1}
          - {c: 10, pc: 30, r0: 150, r1: 600, pr: 2}
          - {c: 30, pc: 20, r0: 100, r1: 300, pr: 2}
        let:
          a: c * pc + r0 * pr
          b: r1 * pr
        prompt: |
          An island has @{c} cats and @{r0} rats. Each year, a cat kills @{pc} seabird chicks and a rat kills @{pr}. Managers remove all the cats, and the rats increase to @{r1}. If each rat kills as many chicks as before, how does the yearly number of chicks killed change?
        figures:
          - alt: Chicks are eaten by rats and by cats. Rats are also eaten by cats.
            graph: |
              digraph {
                layout=neato; node [shape=box]
                Chicks [pos="0,0!"]; Rats [pos="1.2,0.7!"]; Cats [pos="2.4,0!"]
                Chicks -> Rats -> Cats; Chicks -> Cats
              }
        choice:
          show: 'It @{it > 0 ? "rises" : "falls"} by @{abs(it)}'
          right: {value: b - a}
          wrong:
            - value: -c * pc
              why: That counts only the direct effect. The cats were also holding down the rats.
            - value: (r1 - r0) * pr
              why: That counts the extra kills by rats, but not the chicks that the cats no longer take.
            - value: b
              why: That is the new total. It must be compared with the @{a} that were killed before.
        verify: answer == [0 - c, r1 - r0] * [pc, pr]
        steps:
          - title: Total the losses with both predators present
            text: |
              Add the kills by cats to those by rats.
              $$@{c} \times @{pc} + @{r0} \times @{pr} = @{a}$$
          - title: Total them with the cats gone
            text: |
              Freed from their own predator, the rats now kill $@{r1} \times @{pr} = @{b}$ chicks.
          - title: Compare the two totals
            text: |
              The change is $@{b} - @{a} = @{b - a}$. @{b > a ? "The cats had saved more chicks by eating rats than they killed themselves." : "The birds do gain, but by much less than the cats' own kills would suggest."}
        takeaway: Removing a top predator also releases the smaller predators that it ate.
  - id: energy-and-nitrogen
    title: Energy and Nitrogen
    cards:
      - title: Energy thins out
        text: |
          **Producers** form the first **trophic level**. Plant eaters are **primary consumers**, their predators are **secondary consumers**, and so on.

          Much of the energy at one level is never eaten, or passes out in feces. Most of the rest is respired and leaves as heat. Only what is built into new tissue, often about 10%, can feed the next level. So 5000 kJ of grass supports about $5000 \times 0.1 = 500$ kJ of rabbits, and 50 kJ of foxes.
      - title: Nitrogen goes around
        text: |
          Proteins and DNA need nitrogen, but plants and animals cannot use the N₂ of the air. **Nitrogen-fixing** bacteria, some in the roots of legumes such as clover, turn it into ammonium.

          **Nitrifying** bacteria use oxygen to turn ammonium into nitrite, and others turn that into nitrate. Plants take up ammonium and nitrate, and animals get nitrogen by eating. Wastes and **decomposers** return it as ammonium. Where oxygen is lacking, **denitrifying** bacteria turn nitrate back into N₂.
        figures:
          - alt: Nitrogen gas becomes ammonium, then nitrate, then nitrogen gas again. Ammonium and nitrate pass into living things, which return ammonium.
            graph: |
              digraph {
                layout=neato; node [shape=box]
                g [label="N₂ in air", pos="1.2,1.6!"]; a [label="Ammonium", pos="0,0.8!"]
                n [label="Nitrate", pos="2.4,0.8!"]; l [label="Living things", pos="1.2,0!"]
                g -> a -> n -> g; n -> l; a -> l [dir=both]
              }
    problems:
      - id: nitrogen-to-a-fox
        title: From a fallen leaf to a fox
        skill: 6
        prompt: |
          A nitrogen atom in a dead leaf ends up in the muscle of a fox. It takes each of these forms once on the way. Put them in order.
        order:
          - text: Ammonium released by a fungus
            why: Decomposers free the nitrogen from the dead leaf's proteins.
          - text: Nitrite made by soil bacteria
            why: Nitrifying bacteria make it by oxidizing ammonium.
          - text: Nitrate in the soil water
            why: A second group of bacteria oxidizes the nitrite further.
          - text: Protein in a blade of grass
            why: Roots absorb nitrate and use it to build amino acids.
          - text: Protein in a rabbit
            why: Animals get their nitrogen by eating, and the fox then eats the rabbit.
        steps:
          - title: Free the atom from the dead leaf
            text: |
              Roots cannot take up a dead leaf's protein. Decomposers digest it and release ammonium.
          - title: Follow it through the soil
            text: |
              Nitrifying bacteria add oxygen in two stages, giving nitrite and then nitrate.
          - title: Carry it up the food chain
            text: |
              Grass builds the nitrate into protein, a rabbit eats the grass, and the fox eats the rabbit.
        takeaway: Nitrogen from dead matter passes through microbes and plants before it can reach a grazing animal.
      - id: energy-up-the-chain
        title: Energy near the top of a food chain
        skill: 5
        variants:
          - {E: 80000, p: 10, lev: tertiary, who: seals, n: 3}
          - {E: 60000, p: 15, lev: secondary, who: herring, n: 2}
          - {E: 50000, p: 20, lev: tertiary, who: seals, n: 3}
        prompt: |
          The algae in this food chain store @{commas(E)} kJ of energy in new growth. At each link, @{p}% of the energy becomes new tissue in the next level. How much becomes new tissue in the **@{lev} consumers**?
        figures:
          - alt: Algae are eaten by copepods, which are eaten by herring, which are eaten by seals.
            graph: |
              digraph {
                layout=neato; node [shape=box]
                Algae [pos="0,0!"]; Copepods [pos="1.6,0!"]; Herring [pos="1.6,0.8!"]; Seals [pos="0,0.8!"]
                Algae -> Copepods -> Herring -> Seals
              }
        number:
          answer: round(E * (p / 100)^n)
          unit: kJ
          slips:
            - value: E * (p / 100)^(n - 1)
              why: That stops one link short. The algae are producers, so the count of consumers starts with the copepods.
            - value: E * (1 - p / 100)^n
              why: That loses @{p}% at each link. It is @{p}% that is kept.
        verify: near(iterate(f(x) = x * 100 / p, answer, n), E)
        steps:
          - title: Find the level in the chain
            text: |
              Copepods are the primary consumers, herring the secondary and seals the tertiary. The @{who} are @{n} links from the algae.
          - title: Cross the first link
            text: |
              The copepods store @{p}% of the algae's energy.
              $$@{commas(E)} \times @{p / 100} = @{commas(E * p / 100)}\ \text{kJ}$$
          - title: Cross the rest in the same way
            text: |
              Each further link keeps @{p}% of what the last one kept.
              $$@{commas(E * p / 100)} \times @{p / 100}@{n == 3 ? "^2" : ""} = @{round(E * (p / 100)^n)}\ \text{kJ}$$
        takeaway: Count the links from the producers, and multiply by the efficiency once for each.
      - id: people-per-field
        title: Eating the crop or feeding it to animals
        skill: 5
        kind: chain
        variants:
          - {P: 110, m: 50, k: 10}
          - {P: 140, m: 20, k: 10}
          - {P: 130, m: 25, k: 10}
        let:
          c: (100 - m) + m * 100 / k
        prompt: |
          A farm's grain can meet the energy needs of @{P} people who eat it directly. If grain is fed to animals, @{k}% of its energy becomes meat. How many people can the farm support if each gets @{m}% of their energy from that meat and the rest from grain?
        number:
          answer: P * 100 / c
          unit: people
          slips:
            - value: P * (1 - m / 100) + P * m / 100 * k / 100
              why: That gives the animals @{m}% of the grain. To supply @{m}% of the diet, they need a much larger share of it.
            - value: P * k / 100
              why: That is the number for a diet of meat alone.
        verify: fed = P - answer * (1 - m / 100); near(fed * k / 100, answer * m / 100)
        steps:
          - title: Trace one person's meat back to grain
            text: |
              Call one person's needs 100 units. The @{m} units of meat take $@{m}/@{k / 100} = @{m * 100 / k}$ units of grain to produce.
          - title: Add the grain that is eaten directly
            text: |
              Each person now uses $@{m * 100 / k} + @{100 - m} = @{c}$ units of grain in place of 100.
          - title: Share out the harvest
            text: |
              The farm grows $@{P} \times 100 = @{commas(P * 100)}$ units.
              $$\frac{@{commas(P * 100)}}{@{c}} = @{P * 100 / c}$$
        takeaway: Food from one trophic level higher takes about ten times as much plant growth.
      - id: new-aquarium
        title: Chemistry in a new aquarium
        skill: 6
        kind: chain
        variants:
          - {a: Q, b: R, c: P}
          - {a: R, b: P, c: Q}
        prompt: |
          Fish are put in a new, well-aerated aquarium with no plants, and the water is not changed. Bacteria slowly colonize the filter. The graph shows ammonium, nitrite and nitrate. Which curve is **nitrite**, and why does it fall?
        figures:
          - alt: Curve @{a} rises at once, peaks on day 10 and falls. Curve @{b} rises later, peaks on day 22 and falls. Curve @{c} rises last and keeps rising.
            plot: |
              x 0..40 "Day" step=10
              y 0..16 "Nitrogen (mg/L)" step=4
              curve 0,0 5,1.9 10,3.2 16,1.6 22,0.3 40,0.1 "@{a}" at=8 above
              curve 0,0 5,0.1 10,0.7 16,4.2 22,6 28,2.6 34,0.4 40,0.2 "@{b}" dashed at=20 above
              curve 0,0 10,0 16,0.4 22,2.2 28,8 34,12.6 40,15.2 "@{c}" dotted at=32
        choice:
          right: '@{b}, because bacteria turn it into nitrate'
          wrong:
            - text: '@{b}, because bacteria turn it into N₂ gas'
              why: That happens where oxygen is lacking. In this aerated tank the nitrogen stays in the water, as the rise of @{c} shows.
            - text: '@{a}, because bacteria turn it into nitrate'
              why: '@{a} rises from the start, before bacteria are established, so it is the waste that the fish release.'
            - text: '@{a}, because the fish use it to make protein'
              why: Fish get their nitrogen from food. @{a} is the ammonium that they excrete.
        steps:
          - title: Find the form that enters the water
            text: |
              Fish excrete their nitrogen as ammonia, which becomes ammonium in water. That is the earliest curve to rise, @{a}.
          - title: Follow it through the bacteria
            text: |
              One group turns ammonium into nitrite, so nitrite rises as @{a} falls. That is @{b}.
          - title: Explain the second fall
            text: |
              Once there is nitrite to live on, a second group multiplies and turns it into nitrate. With no plants to absorb it, nitrate builds up as @{c}.
        takeaway: In a chain of conversions, each form of nitrogen peaks after the one that it is made from.
      - id: clover-and-bacteria
        title: Which pots gain nitrogen
        skill: 6
        kind: chain
        prompt: |
          Four pots of sterilized soil each start with the same small amount of nitrogen, in dead leaves. Each is planted and given one kind of living microbe. They get air and pure water, and nothing drains out. After three months, which pot holds the most nitrogen in its soil and organisms **together**?
        choice:
          right: Clover, with root-nodule bacteria
          wrong:
            - text: Clover, with decomposing fungi
              why: Clover cannot fix nitrogen without its bacteria. The fungi only release what the pot already held.
            - text: Grass, with nitrifying bacteria
              why: Nitrifying bacteria change ammonium into nitrate, which adds no nitrogen to the pot.
            - text: Grass, with denitrifying bacteria
              why: Denitrifying bacteria can only send nitrogen from the pot to the air.
        steps:
          - title: Ask how the total could rise
            text: |
              Moving nitrogen between dead leaves, soil and plants leaves the total unchanged. The only outside supply is the N₂ in the air.
          - title: Sort the microbes by what they do
            text: |
              Decomposers and nitrifiers change one form in the pot into another. Denitrifiers remove nitrogen. Only fixers bring it in.
          - title: Find the pot in which fixation happens
            text: |
              Root-nodule bacteria fix N₂ when they live in a legume such as clover, which pays them in sugar.
        takeaway: Fixation adds nitrogen to an ecosystem, while decomposition and nitrification only recycle it.
