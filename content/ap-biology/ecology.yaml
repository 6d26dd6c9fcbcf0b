skills:
  - Relate an organism's behavior and physiology to its fitness
  - Trace energy and matter through food webs and nutrient cycles
  - Calculate exponential and logistic growth, and recognize density-dependent limits
  - Infer competition, predation or symbiosis from data
  - Compare the diversity and resilience of communities, using Simpson's index
  - Predict the effects of keystone loss, invasive species and human disturbance
lessons:
  - id: responses-and-energy
    title: Responses and Energy Flow
    cards:
      - title: Responses that pay
        text: |
          Organisms respond to cues such as light, temperature and signals from others. A heritable response spreads when its benefit, counted in surviving offspring, exceeds its cost. So the best clutch, or the best meal, is not always the biggest.

          Many plants time their flowering by **photoperiod**, which predicts the season better than the weather does. In nature, several possible cues change together. To find which one an organism uses, an experiment must separate them.
      - title: Two energy budgets
        text: |
          An **endotherm** keeps warm with heat from its own metabolism. The colder the air, the faster it loses heat, and the more oxygen and food it uses. Small endotherms pay the most for each gram, and some save energy by letting their temperature drop at night (**torpor**).

          An **ectotherm** takes its temperature from its surroundings. In the cold its reactions slow, and it uses less oxygen. It spends far less on respiration, so more of its food can become growth.
      - title: Energy flows and is lost
        text: |
          Producers capture energy (**gross** production) and respire some. What remains, **net** production, is available to consumers. At each later level, most energy is lost as heat or goes uneaten, and often only about 10% becomes new tissue.

          Here the transfer efficiency is $600/5000 = 12\%$. Arrows in a food web point the way that the energy goes, from the eaten to the eater.
        figures:
          - alt: Grass stores 5000 kJ, of which 600 kJ becomes new cricket tissue.
            graph: |
              digraph {
                rankdir=LR; node [shape=box]
                "Grass\n5000 kJ" -> "Crickets\n600 kJ"
              }
      - title: Matter cycles
        text: |
          Unlike energy, atoms are used again. Photosynthesis takes carbon from the air, and the respiration of producers, consumers and decomposers returns it.

          Plants cannot use N₂ gas. Bacteria **fix** it into ammonium, and others **nitrify** ammonium to nitrate. Plants **assimilate** either one into proteins. Decomposers release ammonium from dead matter, and in soil with little oxygen, **denitrifying** bacteria turn nitrate back into N₂.
    problems:
      - id: nitrogen-journey
        title: One nitrogen atom's round trip
        skill: 2
        prompt: |
          A nitrogen atom leaves the air, spends a summer in a clover leaf and later returns to the air. It goes through each of these changes once. Put them in order.
        order:
          - text: Root-nodule bacteria reduce N₂
            why: Only fixation can bring nitrogen gas into a form that the clover can use.
          - text: The plant builds it into a protein
            why: The plant needs nitrogen that has already been fixed.
          - text: Decomposers release it as ammonium
            why: They obtain it from the protein of the dead leaf.
          - text: Soil bacteria oxidize it to nitrate
            why: Nitrification starts from ammonium.
          - text: Denitrifying bacteria release it as N₂
            why: Denitrification starts from nitrate and returns the atom to the air.
        steps:
          - title: Get the atom into the plant
            text: |
              Clover cannot break N₂ apart. Bacteria in its roots fix the atom, and the plant then assimilates it.
          - title: Get it out of the dead leaf
            text: |
              Decomposers digest the protein and release its nitrogen as ammonium.
          - title: Find the route back to the air
            text: |
              Denitrifying bacteria use nitrate, so the ammonium must be nitrified before they can turn it into N₂.
        takeaway: Microbes carry out both the entry of nitrogen into a food web and its exit.
      - id: trophic-efficiency
        title: Energy passed to grazers
        skill: 2
        variants:
          - {G: 20000, R: 12000, H: 960}
          - {G: 36000, R: 21000, H: 1200}
          - {G: 15000, R: 9000, H: 840}
        prompt: |
          Each year, the producers in one square meter of a marsh capture @{commas(G)} kJ by photosynthesis and use @{commas(R)} kJ in their own respiration. Herbivores there build @{commas(H)} kJ into new tissue. What percentage of the **net** primary production becomes herbivore tissue?
        number:
          answer: 100 * H / (G - R)
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * H / G
              why: That divides by gross production, but what the producers respire is never available to eat.
            - value: 100 * H / R
              why: That divides by the energy that the producers lose as heat, not by what they store.
        verify: near(H / (answer / 100) + R, G)
        steps:
          - title: Find what the producers store
            text: |
              Energy that they respire leaves as heat. The rest is net production.
              $$@{commas(G)} - @{commas(R)} = @{commas(G - R)}\ \text{kJ}$$
          - title: Compare the herbivores' growth with it
            text: |
              Divide the energy stored at this level by that stored in the level below.
              $$\frac{@{commas(H)}}{@{commas(G - R)}} = @{100 * H / (G - R)}\%$$
          - title: Account for the remainder
            text: |
              The other @{commas(G - R - H)} kJ is left uneaten, passed out in feces or respired by the herbivores.
        takeaway: Only net production is available to the next trophic level, and little of it becomes new tissue.
      - id: metabolism-in-the-cold
        title: Two animals on a cold night
        skill: 1
        prompt: |
          The graph shows the resting oxygen use of two animals of equal mass. The air cools from 25 °C to 10 °C. Which prediction is best supported?
        figures:
          - alt: As the air warms from 5 to 30 °C, oxygen use by animal P falls from 6 to 1.5 units and then stays level. That of animal Q rises from almost zero to about 0.7 at 35 °C.
            plot: |
              x 5..35 "Air temperature (°C)" step=5
              y 0..7 "O₂ use (mL/g/h)" step=1
              line 5,6 30,1.5 35,1.5 "P" at=17
              fn 0.06*2.3^((x - 5)/10) "Q" dashed at=20 above
        choice:
          right: P will need more food, as it makes extra heat to stay warm
          wrong:
            - text: P will need more food, as the cold speeds up its enzymes
              why: Cold slows enzymes. P's metabolism rises because it is holding its body temperature up.
            - text: Q will need more food, as it makes extra heat to stay warm
              why: Making heat takes respiration, and Q's oxygen use falls in the cold.
            - text: Q will need less food, as its insulation keeps its body warm
              why: Insulation could keep the cost of staying warm from rising, but could not make it fall. Q's body is cooling.
        steps:
          - title: Read the change for each animal
            text: |
              From 25 °C to 10 °C, P's oxygen use roughly doubles, from about 2.4 to 5.1. Q's falls toward zero.
          - title: Identify each strategy
            text: |
              P respires faster as it loses heat faster, so it is an endotherm. Q's reactions slow as its body cools, so it is an ectotherm.
          - title: Link oxygen to food
            text: |
              Oxygen is used to oxidize fuel. P must eat more or draw on its reserves to replace the lost heat.
        takeaway: Cold raises an endotherm's energy needs and lowers an ectotherm's.
      - id: flowering-cue
        title: What a plant measures
        skill: 1
        kind: chain
        variants:
          - {a: 'No', b: 'Yes', c: 'No', need: long, good: '15 h light, 15 h dark', bad: '9 h light, 9 h dark', flash: '10 h light, 14 h dark split by a flash', other: '18 h light, 6 h dark', e: 'No'}
          - {a: 'Yes', b: 'No', c: 'Yes', need: short, good: '9 h light, 15 h dark split by a flash', bad: '16 h light, 16 h dark', flash: '18 h light split by brief shade, 16 h dark', other: '6 h light, 18 h dark', e: 'Yes'}
        prompt: |
          A plant species is grown under repeating cycles of light and dark. A flash is a few minutes of light halfway through the dark period.

          | Light (h) | Dark (h) | Flowers |
          |---|---|---|
          | 14 | 10 | @{a} |
          | 10 | 14 | @{b} |
          | 10 | 10 | @{c} |
          | 8 | 16, with flash | @{e} |

          Under which cycle should it flower?
        choice:
          right: '@{good}'
          wrong:
            - text: '@{bad}'
              why: That assumes that the plant measures the day. With the same 10 h day, it did opposite things after 10 h and 14 h nights.
            - text: '@{flash}'
              why: '@{need == "long" ? "The total darkness is enough, but the flash turns it into two short nights." : "Interrupting the day leaves the long night unbroken, and a long night prevents flowering."}'
            - text: '@{other}'
              why: That reverses the pattern. This plant flowers only when its nights are @{need}.
        steps:
          - title: Compare two cycles with the same day
            text: |
              With 10 h of light, a 14 h night and a 10 h night give opposite results. With a 10 h night, changing the day makes no difference. The plant measures the night.
          - title: Use the flash to refine the rule
            text: |
              A 16 h night with a flash acts like a short one. So what counts is the longest unbroken darkness, and this plant flowers when that is @{need}.
          - title: Apply the rule to the new cycles
            text: |
              @{need == "long" ? "Only the unbroken 15 h night is long enough, and the long day before it does not matter." : "The flash cuts 15 h into two stretches of about 7.5 h. The other cycles all have at least 16 h of unbroken darkness."}
        takeaway: A plant's response to photoperiod usually depends on its longest stretch of unbroken darkness.
      - id: best-clutch
        title: How many eggs to lay
        skill: 1
        kind: chain
        variants:
          - {s: [90, 80, 40, 20], best: 4}
          - {s: [90, 80, 70, 40], best: 6}
          - {s: [90, 80, 70, 60], best: 8}
        prompt: |
          Clutch size is heritable in a songbird. The graph shows the chance that each egg yields a chick that lives to breed. Assume that clutch size does not affect the parents' own survival or later breeding. Which of these clutch sizes should selection favor?
        figures:
          - alt: Survival per egg is @{s[1]} percent in clutches of 2, @{s[2]} in clutches of 4, @{s[3]} in clutches of 6 and @{s[4]} in clutches of 8.
            plot: |
              categories "2" "4" "6" "8" title="Eggs in the clutch"
              y 0..100 "Survival per egg (%)" step=20
              axes height=140
              bars @{s[1]} @{s[2]} @{s[3]} @{s[4]} values
        choice:
          pick: '["two", "four", "six", "eight"][best / 2]'
          shuffle: false
          options:
            - id: two
              text: 2 eggs
              why: That gives each chick the best chance, but leaves the parents only @{2 * s[1] / 100} survivors.
            - id: four
              text: 4 eggs
              why: Survival falls beyond 4 eggs, but slowly enough here that extra eggs still add survivors.
            - id: six
              text: 6 eggs
              why: A compromise is not always best. Six eggs give @{6 * s[3] / 100} survivors, fewer than @{best} eggs do.
            - id: eight
              text: 8 eggs
              why: That is the most eggs, but fitness counts survivors, and this clutch gives only @{8 * s[4] / 100}.
        verify: 'j = answer == "two" ? 1 : answer == "four" ? 2 : answer == "six" ? 3 : 4; countOf(f(x) = x * s[x] >= j * s[j], 1, 4) == 1'
        steps:
          - title: Decide whose success is being compared
            text: |
              Clutch size is the parent's trait. Its alleles spread according to the number of surviving young, not the percentage.
          - title: Find the survivors from each clutch
            text: |
              Multiply the eggs by the chance for each.
              $$\begin{aligned} 2 \times @{s[1] / 100} &= @{2 * s[1] / 100} \\ 4 \times @{s[2] / 100} &= @{4 * s[2] / 100} \\ 6 \times @{s[3] / 100} &= @{6 * s[3] / 100} \\ 8 \times @{s[4] / 100} &= @{8 * s[4] / 100} \end{aligned}$$
          - title: Choose the most productive
            text: |
              Parents that lay @{best} eggs leave the most breeding offspring, although each of their chicks does worse than one in a clutch of 2.
        takeaway: Selection favors the behavior that leaves the most surviving offspring in total.
      - id: forest-carbon
        title: A forest's carbon balance
        skill: 2
        kind: chain
        variants:
          - {G: 1500, P: 800, A: 50, D: 450, L: 600}
          - {G: 900, P: 500, A: 30, D: 520, L: 340}
          - {G: 2000, P: 1100, A: 80, D: 700, L: 750}
        let:
          net: G - P - A - D
        prompt: |
          The table gives the yearly flows of carbon in a forest, in grams per square meter. No carbon enters or leaves except as CO₂.

          | Process | Carbon |
          |---|---|
          | Photosynthesis | @{G} |
          | Plant respiration | @{P} |
          | Animal respiration | @{A} |
          | Fall of dead leaves and wood | @{L} |
          | Decomposer respiration | @{D} |

          How does the carbon stored in the whole forest, including its soil, change each year?
        choice:
          show: 'It @{it > 0 ? "gains" : "loses"} @{abs(it)} g/m²'
          right: {value: net}
          wrong:
            - value: G - P
              why: That is net primary production. Animals and decomposers return more carbon to the air.
            - value: net - L
              why: That counts fallen leaves and wood as a loss, but they only move carbon from the plants to the soil.
            - value: G - P - A - L
              why: That is the change in the living plants and animals. It leaves out the soil's gains and losses.
        verify: answer == (G - P - A - L) + (L - D)
        steps:
          - title: Sort the flows by whether they cross the boundary
            text: |
              Photosynthesis brings carbon in from the air, and all three kinds of respiration send it back. Falling leaves stay inside the forest.
          - title: Total the losses
            text: |
              Plants, animals and decomposers together release
              $$@{P} + @{A} + @{D} = @{P + A + D}$$
          - title: Compare with the gain
            text: |
              The balance is $@{G} - @{P + A + D} = @{net}$ g/m². This forest is a net @{net > 0 ? "sink, removing CO₂ from" : "source, adding CO₂ to"} the air.
        takeaway: An ecosystem stores carbon only when photosynthesis exceeds the respiration of everything in it.
      - id: two-routes-to-a-hawk
        title: Plant growth behind one predator
        skill: 2
        kind: chain
        variants:
          - {E: 100, f: 60}
          - {E: 200, f: 80}
          - {E: 50, f: 20}
        let:
          a: E * f / 100
          b: E - a
        prompt: |
          In the food web shown, hawks add @{E} kJ of new tissue. They owe @{f}% of it to eating voles and the rest to eating lizards. If 10% of the energy is passed on at each arrow, how much net production by grass supports this growth?
        figures:
          - alt: Grass is eaten by voles and by crickets. Crickets are eaten by lizards. Voles and lizards are eaten by hawks.
            graph: |
              digraph {
                layout=neato; node [shape=box]
                Grass [pos="0,0.8!"]; Voles [pos="1.4,0.8!"]; Hawks [pos="2.8,0.8!"]
                Crickets [pos="0.75,0!"]; Lizards [pos="2.05,0!"]
                Grass -> Voles -> Hawks; Grass -> Crickets -> Lizards -> Hawks
              }
        choice:
          show: '@{commas(it)} kJ'
          right: {value: 100 * a + 1000 * b}
          wrong:
            - value: 100 * E
              why: That uses two transfers for all the food. Energy that comes through lizards takes three.
            - value: 1000 * E
              why: That uses three transfers for all the food. Energy that comes through voles takes only two.
            - value: 10 * a + 100 * b
              why: That misses one transfer on each route. Energy is also lost between the prey and the hawks.
        verify: near((answer - E * f / 100 / 0.1^2) * 0.1^3, E * (1 - f / 100))
        steps:
          - title: Split the growth between the routes
            text: |
              Voles account for @{f}% of @{E} kJ, which is @{a} kJ. Lizards account for the other @{b} kJ.
          - title: Work back along each route
            text: |
              Each arrow needs ten times as much energy behind it. There are two arrows by way of voles and three by way of lizards.
              $$@{a} \times 10^2 = @{commas(100 * a)}\ \text{kJ}$$
              $$@{b} \times 10^3 = @{commas(1000 * b)}\ \text{kJ}$$
          - title: Add the two demands on the grass
            text: |
              Grass that feeds a vole cannot also feed a cricket.
              $$@{commas(100 * a)} + @{commas(1000 * b)} = @{commas(100 * a + 1000 * b)}\ \text{kJ}$$
        takeaway: Each extra link in a food chain multiplies the plant growth needed by about ten.
  - id: populations-interactions
    title: Populations and Interactions
    cards:
      - title: Growth without limits
        text: |
          With no migration, a population changes by births minus deaths. Dividing that change by the population's size $N$ gives the **per capita** growth rate, $r$.

          If $r$ stays constant, growth is **exponential**:
          $$\frac{dN}{dt} = rN$$
          With $r = 0.1$ per year, 300 deer add $0.1 \times 300 = 30$ a year, and 3000 add 300. The curve gets steeper although each deer does just as before.
      - title: Growth with a ceiling
        text: |
          **Density-dependent** factors, such as competition and disease, harm a larger share of a crowded population. Density-independent ones, such as frost, take the same share at any density.

          In **logistic** growth, the per capita rate falls steadily to zero at the **carrying capacity**, $K$.
          $$\frac{dN}{dt} = r_{\max}N\,\frac{K - N}{K}$$
          The whole population grows fastest at half of $K$. With $r_{\max} = 1$ and $K = 100$, that peak is $1(50)(0.5) = 25$ a year.
        figures:
          - alt: An S-shaped curve rises most steeply at 50 individuals and levels off at a carrying capacity of 100.
            plot: |
              x 0..10 "Time (years)" step=2
              y 0..125 "N" ticks=0,50,100
              axes height=110
              fn 100/(1 + exp(-(x - 4.5)))
              hline 100 "K"
      - title: Who helps and who harms
        text: |
          Classify an interaction by comparing each species alone with the same species in company.

          | Interaction | Effects |
          |---|---|
          | Competition | Both harmed |
          | Mutualism | Both helped |
          | Predation, parasitism | One helped, one harmed |
          | Commensalism | One helped, one unaffected |

          A competitor can exclude a species from places where it could otherwise live. Two species can also affect each other indirectly, through a third. A pattern alone seldom shows which is happening, so ecologists remove one species and watch the other.
    problems:
      - id: exponential-rate
        title: Growth at a larger size
        skill: 3
        variants:
          - {N: 400, B: 120, D: 40, M: 1500}
          - {N: 250, B: 100, D: 25, M: 900}
          - {N: 600, B: 150, D: 60, M: 2400}
        let:
          r: (B - D) / N
        prompt: |
          An island's @{N} rabbits are giving birth at a rate of @{B} a month and dying at a rate of @{D} a month. There is no migration. If growth stays exponential, how fast will the population be growing when it reaches @{M}?
        number:
          answer: r * M
          unit: rabbits/month
          slips:
            - value: B - D
              why: That keeps the number added constant, which is linear growth. It is the rate per rabbit that stays constant.
            - value: B / N * M
              why: That is the number of births. Deaths rise with the population too.
        verify: near(answer / (B - D), M / N)
        steps:
          - title: Find the present growth rate
            text: |
              Births minus deaths gives $@{B} - @{D} = @{B - D}$ rabbits a month.
          - title: Share it among the rabbits
            text: |
              This per capita rate is what stays fixed in exponential growth.
              $$r = \frac{@{B - D}}{@{N}} = @{r}$$
          - title: Apply it to the larger population
            text: |
              Each of the @{M} rabbits adds the same @{r} a month.
              $$rN = @{r} \times @{M} = @{round(r * M)}$$
        takeaway: In exponential growth the per capita rate is constant, so the number added rises with the population.
      - id: alone-and-together
        title: Two microbes, apart and together
        skill: 4
        variants:
          - {p: 35, q: 18, key: comp, ep: falls, eq: falls, res: 'Each harms the other, as happens when both use one limited resource. This is competition.'}
          - {p: 85, q: 15, key: pred, ep: rises, eq: falls, res: 'P gains at the expense of Q, as a predator or a parasite does.'}
          - {p: 86, q: 43, key: comm, ep: rises, eq: does not change significantly, res: 'P is helped and Q is unaffected. This is commensalism, as when one species lives on the harmless waste of another.'}
          - {p: 84, q: 68, key: mut, ep: rises, eq: rises, res: 'Each helps the other. This is mutualism, as when two species trade nutrients.'}
        prompt: |
          Microbes P and Q are grown alone and together in identical flasks. The graph shows their final densities (mean ± 2 SE). Which interaction best fits the data?
        figures:
          - alt: P reaches 60 alone and @{p} together. Q reaches 40 alone and @{q} together. Every error bar is ± 5.
            plot: |
              categories "P" "Q" title="Species"
              y 0..100 "Cells per µL" step=20
              axes height=140
              bars 60 40 "Alone" error=5,5
              bars @{p} @{q} "Together" error=5,5
        choice:
          pick: key
          options:
            - id: comp
              text: P and Q use the same scarce nutrient
              why: Competition would not help either species, but P does better in company.
            - id: pred
              text: P feeds on the living cells of Q
              why: That would raise P and lower Q. Here P @{ep} and Q @{eq}.
            - id: comm
              text: P lives on a harmless waste of Q
              why: That would leave Q unaffected, but its two error bars are far apart.
            - id: mut
              text: P and Q trade vitamins that they need
              why: Both would then gain significantly, but Q @{eq}.
        steps:
          - title: Compare P with itself
            text: |
              With Q present, P @{ep} from 60 to @{p}. The error bars do not overlap.
          - title: Compare Q with itself
            text: |
              Q goes from 40 to @{q}, each ± 5, so it @{eq}.
          - title: Match the two effects to a mechanism
            text: |
              @{res}
        takeaway: Name an interaction from its significant effect on each species, compared with that species alone.
      - id: logistic-rate
        title: Growth below carrying capacity
        skill: 3
        kind: chain
        variants:
          - {K: 800, r: 0.5, N: 600}
          - {K: 1000, r: 0.4, N: 300}
          - {K: 600, r: 0.6, N: 400}
        prompt: |
          The graph shows a fish population that follows the logistic model, with $r_{\max} = @{r}$ per year.
          $$\frac{dN}{dt} = r_{\max}N\,\frac{K - N}{K}$$
          A harvest then cuts the population to @{N}. How fast will it grow just afterward?
        figures:
          - alt: An S-shaped curve levels off at @{K} fish.
            plot: |
              x 0..25 "Time (years)" step=5
              y 0..1200 "Number of fish" step=200
              fn @{K}/(1 + 24*exp(-@{r}*x))
        choice:
          show: '@{fix(it, 0)} fish per year'
          right: {value: r * N * (K - N) / K}
          wrong:
            - value: r * N
              why: That is exponential growth. It ignores the resources already being used by @{N} fish.
            - value: r * N * N / K
              why: That multiplies by the share of the capacity that is filled, not the share that is still free.
            - value: r * (K - N)
              why: That applies the growth rate to the missing fish. Only the @{N} that are present can breed.
        verify: near(answer, slope(f(t) = K / (1 + (K / N - 1) * exp(-r * t)), 0), 0.0001)
        steps:
          - title: Read the carrying capacity
            text: |
              The curve levels off where births just balance deaths, so $K = @{K}$.
          - title: Find the growth with no crowding
            text: |
              With unlimited resources, the fish would add $@{r} \times @{N} = @{r * N}$ a year.
          - title: Scale it by the unused share of the capacity
            text: |
              Competition cuts that in proportion to how full the habitat is.
              $$@{r * N} \times \frac{@{K} - @{N}}{@{K}} = @{fix(r * N * (K - N) / K, 0)}$$
              The unit is fish per year.
        takeaway: Logistic growth is exponential growth multiplied by the fraction of the carrying capacity that is unused.
      - id: which-factor-regulates
        title: Three causes of death
        skill: 3
        kind: chain
        variants:
          - {P: [20, 40, 80], Q: [2, 12, 56], R: [10, 10, 10], key: Q}
          - {P: [15, 15, 15], Q: [25, 50, 100], R: [3, 16, 72], key: R}
          - {P: [4, 20, 88], Q: [12, 12, 12], R: [30, 60, 120], key: P}
        prompt: |
          Ecologists stock equal plots with 100, 200 or 400 caterpillars and record the **number** killed by each of three causes.

          | Stocked | P | Q | R |
          |---|---|---|---|
          | 100 | @{P[1]} | @{Q[1]} | @{R[1]} |
          | 200 | @{P[2]} | @{Q[2]} | @{R[2]} |
          | 400 | @{P[3]} | @{Q[3]} | @{R[3]} |

          Which could hold the population near a carrying capacity by acting more strongly as density rises?
        choice:
          pick: key
          shuffle: false
          options:
            - id: P
              text: Cause P only
              why: P kills @{P[1]}% at the lowest density and @{P[3] / 4}% at the highest, so crowding does not raise the risk from it.
            - id: Q
              text: Cause Q only
              why: Q kills @{Q[1]}% at the lowest density and @{Q[3] / 4}% at the highest, so crowding does not raise the risk from it.
            - id: R
              text: Cause R only
              why: R kills @{R[1]}% at the lowest density and @{R[3] / 4}% at the highest, so crowding does not raise the risk from it.
            - id: two
              text: 'Causes @{key == "Q" ? "P and Q" : key == "R" ? "Q and R" : "P and R"}'
              why: Both kill more caterpillars in crowded plots, but one of them only keeps pace, taking a constant share.
        verify: 'up(v) = v[3] / v[1] > 4; answer == "P" ? up(P) : answer == "Q" ? up(Q) : answer == "R" ? up(R) : (up(P) + up(Q) + up(R) > 1)'
        steps:
          - title: Decide what must rise with density
            text: |
              A larger group has more deaths from almost any cause. To limit growth, a cause must raise the risk for **each** caterpillar.
          - title: Turn the counts into percentages
            text: |
              Divide each count by the number stocked.

              | Stocked | P | Q | R |
              |---|---|---|---|
              | 100 | @{P[1]}% | @{Q[1]}% | @{R[1]}% |
              | 200 | @{P[2] / 2}% | @{Q[2] / 2}% | @{R[2] / 2}% |
              | 400 | @{P[3] / 4}% | @{Q[3] / 4}% | @{R[3] / 4}% |
          - title: Find the risk that climbs
            text: |
              Only @{key} takes a growing share, as a contagious disease would. The cause that kills the most takes a fixed share, so it is density independent.
        takeaway: Judge density dependence by the proportion that is affected, not the number.
      - id: largest-steady-harvest
        title: The largest harvest that can last
        skill: 3
        kind: chain
        variants:
          - {r: 0.4, K: 1000}
          - {r: 0.3, K: 800}
          - {r: 0.5, K: 1200}
        prompt: |
          The graph shows how the per capita growth rate of a deer herd depends on its size. Managers want to hold the herd at a steady size while removing as many deer as possible each year. What size should they choose, and how many can they remove?
        figures:
          - alt: A straight line falls from a per capita rate of @{r} per year at a herd size near zero to a rate of zero at @{K} deer.
            plot: |
              x 0..1200 "Herd size" step=200
              y 0..0.6 "Growth per deer per year" step=0.1
              line 0,@{r} @{K},0
        choice:
          show: 'Keep @{it[1]} and remove @{round(it[2])} a year'
          right: {value: '[K / 2, r * K / 4]'}
          wrong:
            - value: '[K / 2, r * K / 2]'
              why: The size is right, but that uses the maximum per capita rate. At this size the rate is only half as great.
            - value: '[K, r * K]'
              why: At @{K} the herd is at carrying capacity, where it has no growth to replace a harvest.
            - value: '[K / 4, 3 * r * K / 16]'
              why: That could last, and each deer breeds faster, but there are too few deer to give the largest total.
        verify: g(x) = x * r * (1 - x / K); near(answer[1], argmax(g, 0, K), 0.001) and near(answer[2], g(answer[1]))
        steps:
          - title: Identify the model from the line
            text: |
              A per capita rate that falls in a straight line means logistic growth. It starts at $r_{\max} = @{r}$ and reaches zero at $K = @{K}$.
          - title: Find where the whole herd grows fastest
            text: |
              Total growth is size times per capita rate. A small herd has few breeders and a large one has little food. The product peaks midway, at $@{K}/2 = @{K / 2}$.
          - title: Match the harvest to the growth
            text: |
              At that size the graph gives @{r / 2} per deer. The herd stays steady if the yearly removal is
              $$@{K / 2} \times @{r / 2} = @{round(r * K / 4)}$$
        takeaway: A logistic population adds the most individuals when it is at half its carrying capacity.
      - id: marsh-transplants
        title: Why two plants keep to their zones
        skill: 4
        kind: chain
        variants:
          - {rk: 0, rr: 0, ck: 8, cr: 88, key: a, rush: 'It dies even with the cordgrass removed, so it cannot tolerate the conditions there.', cord: 'It thrives once the rush is removed, so only competition keeps it out.'}
          - {rk: 10, rr: 86, ck: 3, cr: 4, key: b, rush: 'It thrives once the cordgrass is removed, so only competition keeps it out.', cord: 'It dies even with the rush removed, so it cannot tolerate the conditions there.'}
        prompt: |
          In a marsh, a rush grows only on high ground and a cordgrass only on low, flooded ground. Ecologists move each into the other's zone, with the resident plants left or removed. Plants moved within their own zone have 90% survival. The table gives percent survival.

          | Transplant | Residents left | Residents removed |
          |---|---|---|
          | Rush, to low | @{rk} | @{rr} |
          | Cordgrass, to high | @{ck} | @{cr} |

          Which species is kept out of the other's zone mainly by competition?
        choice:
          pick: key
          options:
            - id: a
              text: The cordgrass, but not the rush
              why: Removing its rival does not save the cordgrass, but it does save the rush.
            - id: b
              text: The rush, but not the cordgrass
              why: Removing its rival does not save the rush, but it does save the cordgrass.
            - id: both
              text: Both the rush and the cordgrass
              why: Both fail among the residents, but one also fails on cleared ground, where it has no competitor.
            - id: none
              text: Neither the rush nor the cordgrass
              why: If physical conditions excluded both, clearing the ground would not restore one to nearly normal survival.
        steps:
          - title: Say what competition predicts
            text: |
              If a rival is the obstacle, removing it should bring survival back near 90%. If the habitat is the obstacle, removal should not help.
          - title: Test the rush on low ground
            text: |
              Its survival is @{rk}% with neighbors and @{rr}% without. @{rush}
          - title: Test the cordgrass on high ground
            text: |
              Its survival is @{ck}% with neighbors and @{cr}% without. @{cord}
        takeaway: A removal experiment separates where a species could live from where its competitors let it live.
      - id: shared-enemy
        title: Why one aphid harms another
        skill: 4
        kind: chain
        prompt: |
          Aphid P becomes scarcer wherever aphid Q is common. Ecologists set up plots of plants with P alone or with both aphids. Half of the plots are covered with mesh that keeps out predators and changes nothing else. The graph shows the final numbers of P (mean ± 2 SE). Q thrives in every plot where it is added. Which explanation is best supported?
        figures:
          - alt: In open plots, P averages 60 ± 7 per plant alone and 20 ± 5 with Q. In covered plots, it averages 92 ± 8 alone and 88 ± 8 with Q.
            plot: |
              categories "Open" "Covered" title="Plot"
              y 0..120 "Aphid P per plant" step=20
              bars 60 92 "P alone" error=7,8
              bars 20 88 "With Q" error=5,8
        choice:
          right: Q draws in predators that also feed on P
          wrong:
            - text: Q takes plant sap that P needs in order to grow
              why: Competition for sap would also harm P under the mesh, where Q has no significant effect.
            - text: Q distracts predators that would otherwise eat P
              why: Then P would do better with Q in the open plots. It does much worse.
            - text: Q and predators each reduce P independently
              why: If Q acted on its own, its effect would remain when predators were kept out.
        steps:
          - title: Look for a direct effect of Q
            text: |
              Under the mesh, the error bars for P alone and P with Q overlap. With no predators, Q does P no measurable harm.
          - title: Look at the same comparison with predators present
            text: |
              In open plots, Q cuts P from about 60 to 20. So its effect works through the predators.
          - title: Find a mechanism with that direction
            text: |
              Predators eat P, since P alone does worse in the open. More prey in a plot must attract or support more of them, and P suffers.
        takeaway: Two species that seem to compete may instead be linked by a shared predator.
  - id: diversity-and-disruption
    title: Diversity and Disruption
    cards:
      - title: Richness and evenness
        text: |
          A community is more diverse if it has more species (**richness**) and if their numbers are more equal (**evenness**). **Simpson's index** combines the two:
          $$D = 1 - \sum \left(\frac{n}{N}\right)^2$$
          Here $n$ counts one species and $N$ counts all the individuals. With 7 of one species and 3 of another,
          $$D = 1 - (0.7^2 + 0.3^2) = 0.42$$
          A higher value is more diverse. Diverse communities tend to withstand disturbance better, because some of their species can make up for those that suffer.
      - title: Effects that cascade
        text: |
          A **keystone species** has an effect far greater than its abundance suggests. Often it is a predator that keeps a strong competitor from taking over.

          Changes pass down a food chain with alternating signs. If otters decline, the urchins that they eat increase, and the kelp that urchins eat declines. This is a **trophic cascade**.
        figures:
          - alt: Kelp is eaten by urchins, which are eaten by otters.
            graph: |
              digraph {
                rankdir=LR; node [shape=box]
                Kelp -> Urchins -> Otters
              }
      - title: Human disturbances
        text: |
          An **invasive species** may spread because it has left its enemies behind, or because it outcompetes the natives.

          Producers grow until a **limiting nutrient** runs out. Fertilizer that supplies it causes a bloom of algae. When they die, decomposers use up the water's oxygen. This is **eutrophication**.

          A pollutant that is stored in fat and not broken down becomes more concentrated at each trophic level, because a consumer burns most of its food but keeps the pollutant. This is **biomagnification**.
    problems:
      - id: fertilizer-to-fish-kill
        title: From fertilizer to dead fish
        skill: 6
        kind: recall
        prompt: |
          Weeks after heavy rain washes fertilizer from farms, fish die near the bottom of a bay. The fertilizer itself is not toxic to them. Put the links in order, from cause to effect.
        order:
          - text: Nitrate levels in the bay rise
            why: The runoff supplies a nutrient that had been limiting.
          - text: Algae multiply at the surface
            why: They can grow quickly only once the nutrient is plentiful.
          - text: Dead cells sink in large numbers
            why: The bloom produces far more algae than grazers can eat.
          - text: Decomposers respire much faster
            why: The sinking algae are their food.
          - text: Deep water runs short of O₂
            why: Respiration uses oxygen faster than it can mix down from the surface.
        steps:
          - title: Ask who can use the fertilizer
            text: |
              Nitrate feeds producers, so the earliest response is a bloom of algae.
          - title: Follow the extra organic matter
            text: |
              Algae live only days. They sink, and bacteria on the bottom feed on them.
          - title: Find what the fish lose
            text: |
              Those bacteria respire aerobically and strip the deep water of oxygen.
        takeaway: Excess nutrients kill fish indirectly, by feeding the decomposers that use up oxygen.
      - id: simpson-index
        title: The diversity of a stream sample
        skill: 5
        variants:
          - {n: [20, 15, 10, 5]}
          - {n: [56, 8, 8, 8]}
          - {n: [24, 8, 4, 4]}
        let:
          N: sum(n)
          S: sum((n / N) .^ 2)
        prompt: |
          A sample from a stream holds four species of insect.

          | Species | Individuals |
          |---|---|
          | Mayfly | @{n[1]} |
          | Caddisfly | @{n[2]} |
          | Stonefly | @{n[3]} |
          | Midge | @{n[4]} |

          Calculate Simpson's diversity index, $D = 1 - \sum (n/N)^2$, where $n$ is the number of one species and $N$ is the total.
        number:
          answer: 1 - S
          decimals: 2
          slips:
            - value: S
              why: That is the sum of squares, which is high when one species dominates. It must be subtracted from 1.
            - value: '0.75'
              why: That gives the four species equal shares, but their numbers are uneven.
        verify: 'near(answer, sumOf(f(k) = n[k] * (sum(n) - n[k]), 1, 4) / sum(n)^2)'
        steps:
          - title: Turn the counts into shares
            text: |
              There are @{N} insects, so the shares are @{n[1] / N}, @{n[2] / N}, @{n[3] / N} and @{n[4] / N}.
          - title: Square the shares and add
            text: |
              This is the chance that two random draws give the same species.
              $$@{fix((n[1] / N)^2, 2)} + @{fix((n[2] / N)^2, 2)} + @{fix((n[3] / N)^2, 2)} + @{fix((n[4] / N)^2, 2)} = @{fix(S, 2)}$$
          - title: Take the complement
            text: |
              Diversity is the chance that the two draws differ.
              $$D = 1 - @{fix(S, 2)} = @{fix(1 - S, 2)}$$
        takeaway: Simpson's index is the chance that two individuals drawn at random belong to different species.
      - id: richer-or-more-even
        title: Comparing two meadows
        skill: 5
        kind: chain
        variants:
          - {p: [80, 10, 5, 5], q: [40, 30, 30]}
          - {p: [30, 30, 20, 20], q: [60, 30, 10]}
          - {p: [70, 10, 10, 10], q: [50, 30, 20]}
        let:
          sp: sum((p / 100) .^ 2)
          sq: sum((q / 100) .^ 2)
          w: 'sp < sq ? 1 : 2'
        prompt: |
          Ecologists identify 100 plants in each of two meadows.

          | Species | Meadow P | Meadow Q |
          |---|---|---|
          | Aster | @{p[1]} | @{q[1]} |
          | Clover | @{p[2]} | @{q[2]} |
          | Lupine | @{p[3]} | @{q[3]} |
          | Yarrow | @{p[4]} | 0 |

          By Simpson's index, $D = 1 - \sum (n/N)^2$, which meadow is more diverse, and what is its index?
        choice:
          show: 'Meadow @{it[1] == 1 ? "P" : "Q"}, with $D = @{fix(it[2], 3)}$'
          right: {value: '[w, 1 - min(sp, sq)]'}
          wrong:
            - value: '[w, min(sp, sq)]'
              why: The meadow is right, but that is its sum of squares, before subtracting from 1.
            - value: '[3 - w, 1 - max(sp, sq)]'
              why: '@{w == 2 ? "P has more species, but one dominates, and this index is the lower of the two." : "That is the correct index for Q, but a lower index means less diversity."}'
            - value: '[3 - w, max(sp, sq)]'
              why: That compares the sums of squares, which measure dominance. The larger sum marks the less diverse meadow.
        verify: 'd(v) = sum(v .* (100 - v)) / 10000; near(answer[2], max(d(p), d(q))) and near(answer[2], answer[1] == 1 ? d(p) : d(q))'
        steps:
          - title: Sum the squared shares for P
            text: |
              Each share is a count divided by 100.
              $$\begin{aligned} &@{p[1] / 100}^2 + @{p[2] / 100}^2 + @{p[3] / 100}^2 + @{p[4] / 100}^2 \\ &= @{fix(sp, 3)} \end{aligned}$$
          - title: Do the same for Q
            text: |
              The missing species adds nothing.
              $$@{q[1] / 100}^2 + @{q[2] / 100}^2 + @{q[3] / 100}^2 = @{fix(sq, 3)}$$
          - title: Subtract from one and compare
            text: |
              P has $D = @{fix(1 - sp, 3)}$ and Q has $D = @{fix(1 - sq, 3)}$. @{w == 2 ? "Q is more diverse despite having fewer species, because its numbers are much more even." : "P is more diverse, since it has both more species and more even numbers."}
        takeaway: Simpson's index rewards evenness as well as the number of species.
      - id: lake-cascade
        title: A change at the top of a lake
        skill: 6
        kind: chain
        variants:
          - {ev: Anglers remove nearly all of the bass, key: a, bass: Bass decline, min: increase, zoo: decrease, alg: increase}
          - {ev: A new parasite kills most of the herons, key: b, bass: 'With fewer herons, bass increase', min: decrease, zoo: increase, alg: decrease}
        prompt: |
          In the lake food chain shown, each population is limited mainly by the one that eats it. @{ev}. What is expected over the next few years?
        figures:
          - alt: Algae are eaten by zooplankton, which are eaten by minnows, which are eaten by bass, which are eaten by herons.
            graph: |
              digraph {
                layout=neato; node [shape=box]
                Algae [pos="0,0!"]; Zooplankton [pos="1.3,0!"]; Minnows [pos="2.7,0!"]
                Bass [pos="2.7,0.8!"]; Herons [pos="1.3,0.8!"]
                Algae -> Zooplankton -> Minnows -> Bass -> Herons
              }
        choice:
          pick: key
          options:
            - id: a
              text: Fewer zooplankton and more algae
              why: That follows a loss of bass. Losing herons has the opposite effect, since bass then increase.
            - id: b
              text: More zooplankton and fewer algae
              why: That skips a level. Bass do not eat zooplankton here, but protect them by eating minnows.
            - id: c
              text: More zooplankton and more algae
              why: Losing a predator does not help every level below it. More grazers would leave fewer algae.
            - id: d
              text: Fewer zooplankton and fewer algae
              why: A loss does not pass down as a decline at every level. Fewer grazers would leave more algae.
        steps:
          - title: Follow the change to the minnows
            text: |
              Arrows point from food to eater, so predation acts against them. @{bass}, so minnows @{min}.
          - title: Go down one more level
            text: |
              Minnows eat zooplankton. When minnows @{min}, zooplankton @{zoo}.
          - title: Reach the producers
            text: |
              Zooplankton graze on algae, so the algae @{alg} and the water becomes @{alg == "increase" ? "greener" : "clearer"}.
        takeaway: In a trophic cascade, the direction of change flips at each level down.
      - id: limiting-nutrient
        title: Which nutrient to control
        skill: 6
        kind: chain
        variants:
          - {n: 11, p: 38, lim: Phosphorus, oth: nitrogen, Oth: Nitrogen, low: phosphorus}
          - {n: 36, p: 12, lim: Nitrogen, oth: phosphorus, Oth: Phosphorus, low: nitrogen}
        prompt: |
          Before a farm is built beside a lagoon, ecologists add nitrogen (N), phosphorus (P) or both to bottles of its water. The graph shows the algae after a week (mean ± 2 SE). Which conclusion is best supported?
        figures:
          - alt: Chlorophyll is 10 ± 3 with nothing added, @{n} ± 4 with nitrogen, @{p} ± 4 with phosphorus and 80 ± 7 with both.
            plot: |
              categories "None" "N" "P" "N + P" title="Nutrient added"
              y 0..100 "Chlorophyll (µg/L)" step=20
              bars 10 @{n} @{p} 80 error=3,4,4,7
        choice:
          right: '@{lim} is limiting now, and @{oth} would be next'
          wrong:
            - text: '@{Oth} is limiting now, and @{low} would be next'
              why: A limiting nutrient increases growth when it is added. @{Oth} alone makes no significant difference.
            - text: '@{lim} is limiting now, and @{oth} could never be'
              why: Once @{low} is supplied, adding @{oth} doubles the algae again.
            - text: Growth can rise only if both nutrients are added together
              why: Both together give the most growth, but @{low} alone more than triples it.
        steps:
          - title: Compare each single nutrient with the control
            text: |
              @{lim} raises chlorophyll from 10 to @{max(n, p)}. The error bars for @{oth} overlap the control's, so the lagoon is short of @{low}.
          - title: Compare both nutrients with the better one
            text: |
              Adding @{oth} as well raises it from @{max(n, p)} to 80. With @{low} plentiful, the algae had run out of @{oth}.
          - title: Apply this to the farm
            text: |
              Runoff with @{low} would start a bloom, and runoff with both would make it much larger.
        takeaway: Growth is limited by the scarcest nutrient, and supplying that one makes another the limit.
      - id: enemy-release
        title: Why an introduced plant thrives
        skill: 6
        kind: chain
        prompt: |
          A shrub is sparse on its native continent but invasive on another. An ecologist hypothesizes that it spreads because it has escaped the insects that eat it. On both continents she sprays some shrubs with insecticide and others with water, and measures their growth. Which result would best support her hypothesis?
        choice:
          right: Insecticide raises growth greatly in the native range only
          wrong:
            - text: Insecticide raises growth greatly in the invaded range only
              why: That would mean that insects hold the shrub back where it is invasive, the reverse of an escape.
            - text: Insecticide raises growth greatly and equally in both ranges
              why: Insects would then do equal harm in both places, so they could not explain the difference.
            - text: Shrubs grow faster in the invaded range, and insecticide has no effect
              why: That confirms that the shrub does better abroad, but shows that insects are not the reason.
        steps:
          - title: Say what the spray measures
            text: |
              The gap between sprayed and unsprayed shrubs is the growth that insects normally take away.
          - title: Predict the gap at home
            text: |
              If insects keep the shrub sparse there, removing them should raise its growth a great deal.
          - title: Predict the gap abroad
            text: |
              If it has already escaped its enemies, there is little for the spray to remove. Sprayed and unsprayed shrubs should grow alike.
        takeaway: Removing a factor has a large effect only where that factor was limiting.
      - id: drought-and-diversity
        title: Grassland plots in a drought
        skill: 5
        kind: chain
        prompt: |
          Researchers randomly assign seed mixtures to many plots in one field. They measure Simpson's diversity index, $D$, and the mean plant biomass in g/m² before and during a drought.

          | D | Before | During |
          |---|---|---|
          | 0.20 | 200 | 80 |
          | 0.55 | 350 | 210 |
          | 0.85 | 600 | 450 |

          A student claims that diversity helps a community withstand drought. Which statement best evaluates the claim?
        choice:
          right: Supported, as the most diverse plots kept the largest share of biomass
          wrong:
            - text: Supported, as the most diverse plots lost the fewest grams of biomass
              why: They lost 150 g/m², against 140 and 120. It is the share lost that is smallest.
            - text: Refuted, as the most diverse plots lost the most grams of biomass
              why: They did, but they began with three times as much. A fair comparison uses proportions.
            - text: Refuted, as the most diverse plots kept the smallest share of biomass
              why: That takes 0.20 as the most diverse. A higher index means more diversity.
        steps:
          - title: Choose a fair measure of the damage
            text: |
              The plots began with different amounts, so compare the share that each kept.
          - title: Work it out for each level of diversity
            text: |
              From the lowest index to the highest:
              $$\begin{aligned} 80/200 &= 40\% \\ 210/350 &= 60\% \\ 450/600 &= 75\% \end{aligned}$$
          - title: Judge the claim
            text: |
              The share rises steadily with diversity, which supports it. A varied plot is more likely to include species that tolerate drought.
        takeaway: Compare how communities withstand a disturbance by the proportion that they keep.
      - id: keystone-removal
        title: Finding the keystone
        skill: 6
        kind: chain
        variants:
          - {b: [48, 2, 3, 20], d: [0.55, 0.30, 0.79, 0.76], key: Q, j: 2, big: P}
          - {b: [2, 25, 50, 3], d: [0.78, 0.75, 0.34, 0.36], key: S, j: 4, big: R}
        prompt: |
          On a rocky shore, ecologists remove one species from each set of plots. Three years later they measure Simpson's diversity index, $D$, for the remaining species. In untouched plots, $D$ is 0.80.

          | Species removed | Its share of biomass | Final D |
          |---|---|---|
          | P | @{b[1]}% | @{fix(d[1], 2)} |
          | Q | @{b[2]}% | @{fix(d[2], 2)} |
          | R | @{b[3]}% | @{fix(d[3], 2)} |
          | S | @{b[4]}% | @{fix(d[4], 2)} |

          Which is most likely a keystone species, and how might it act?
        choice:
          right: '@{key}, by eating the strongest competitor for space'
          wrong:
            - text: '@{key}, by eating the weakest competitors for space'
              why: Removing such a predator would help the rarer species and make the community more even, not less.
            - text: '@{big}, by providing most of the food and shelter'
              why: Its removal matters, but it is about half of the biomass. Its effect is in proportion to its abundance.
            - text: '@{big}, by crowding other species off the rock'
              why: Removing a species that crowds others out would raise diversity, and this removal lowers it.
        steps:
          - title: Find the removals that matter
            text: |
              Only removing @{key} or @{big} takes the index well below 0.80.
          - title: Weigh each effect against abundance
            text: |
              @{big} is @{max(b)}% of the biomass, so a large effect is no surprise. @{key} is just @{b[j]}%, yet its loss cuts the index to @{fix(d[j], 2)}. That is the mark of a keystone.
          - title: Work out what a low index implies
            text: |
              Without @{key}, one species has come to dominate. @{key} must normally hold that strong competitor in check.
        takeaway: A keystone species has an effect on its community out of all proportion to its abundance.
