skills:
  - Decide whether a reaction coupled to ATP can go ahead
  - Predict how temperature, pH or an inhibitor affects an enzyme
  - Follow carbon and electrons through cellular respiration
  - Compare the ATP gained by fermenting and by respiring
  - Follow energy through the light reactions and the Calvin cycle
  - Read a graph to find what limits photosynthesis
lessons:
  - id: atp-and-enzymes
    title: ATP and Enzymes
    cards:
      - title: Coupled reactions add
        text: |
          A reaction's free-energy change, $\Delta G$, is negative if it releases energy. Only then can it go ahead on its own. Reversing a reaction flips the sign.

          Splitting **ATP** into ADP and phosphate releases about 30 kJ/mol under standard conditions. An enzyme can **couple** this to a reaction that needs energy, and the two changes add. For a reaction that needs 20 kJ/mol,
          $$\Delta G = 20 - 30 = -10\ \text{kJ/mol}$$
          The total is negative, so the pair can run.
      - title: Each enzyme has its best conditions
        text: |
          An **enzyme** speeds a reaction by binding its **substrate** in a pocket, the **active site**. It does not change $\Delta G$.

          Warming speeds an enzyme up, until heat unfolds (**denatures**) it and the rate collapses. That damage is usually lasting, while cold only slows the enzyme down. Each enzyme also has a best pH, which tends to match the place where it works.
        figures:
          - alt: An enzyme's rate climbs gradually to a peak near 40 °C, then falls steeply to zero by 60 °C.
            plot: |
              x 0..70 "Temperature (°C)" step=10
              y 0..110 "Rate" bare
              axes height=110
              curve 0,8 15,25 30,68 40,100 50,45 60,0
      - title: Inhibitors
        text: |
          A **competitive** inhibitor resembles the substrate and takes its place in the active site. Whichever is more plentiful tends to win, so extra substrate overcomes it. A **noncompetitive** inhibitor binds elsewhere and changes the enzyme's shape, and extra substrate does not help.

          Cells use inhibitors of their own. In **feedback inhibition**, the end product of a pathway switches off an early enzyme, so that no more is made than is needed.
    problems:
      - id: coupled-total
        title: Is one ATP enough
        skill: 1
        variants:
          - {job: attaching a phosphate to glucose, need: 14}
          - {job: joining glucose to fructose, need: 27}
          - {job: attaching a phosphate to creatine, need: 43}
        let:
          G: need - 30
          go: 'G < 0 ? 1 : 0'
        prompt: |
          Under standard conditions, @{job} has $\Delta G = +@{need}$ kJ/mol, and splitting ATP has $\Delta G = -30$ kJ/mol. The reaction is coupled to the splitting of one ATP. What is the overall $\Delta G$, and is the forward reaction favored under these conditions?
        choice:
          show: '$@{it[1] > 0 ? "+" : ""}@{it[1]}$ kJ/mol, so it is @{it[2] == 1 ? "favored" : "not favored"}'
          right: {value: '[G, go]'}
          wrong:
            - value: '[G, 1 - go]'
              why: The sum is right, but it is a negative total that lets a reaction go ahead.
            - value: '[-G, 1 - go]'
              why: That subtracts the wrong way around. Energy needed is positive and energy released is negative.
            - value: '[need + 30, 0]'
              why: That counts splitting ATP as another cost. It releases energy, so it enters with a minus sign.
        verify: answer[1] + 30 == need and (answer[2] == 1) == (30 > need)
        steps:
          - title: Give each part its sign
            text: |
              The reaction takes in @{need} kJ/mol, which is positive. ATP gives out 30 kJ/mol, which is negative.
          - title: Add the two changes
            text: |
              Coupling makes them one process.
              $$@{need} + (-30) = @{G}\ \text{kJ/mol}$$
          - title: Read the sign of the total
            text: |
              @{G < 0 ? "It is negative. ATP releases more than the reaction needs, so the pair is favored." : "It is positive. One ATP releases less than the reaction needs, so under these conditions the reverse is favored."}
        takeaway: ATP can drive a reaction when the two free-energy changes add to less than zero.
      - id: two-enzymes-one-tube
        title: Two enzymes in one tube
        skill: 2
        variants:
          - {a: 4, b: 8}
          - {a: 3, b: 7}
          - {a: 9, b: 5}
        prompt: |
          Enzyme P turns a substrate into an intermediate, and enzyme Q turns that into the final product. Both are in one tube, where the product forms at the rate of the **slower** enzyme. At which pH does it form fastest?
        figures:
          - alt: Two bell curves of equal height and width. P peaks at pH @{a} and Q at pH @{b}. They cross midway, at about 45 percent of the peak rate, and each is near zero at the other's peak.
            plot: |
              x 0..12 "pH" step=1
              y 0..120 "Rate (% of peak)" ticks=0,25,50,75,100
              axes height=140
              fn 100*exp(-(x - @{a})^2/5) "P" at=@{a} above
              fn 100*exp(-(x - @{b})^2/5) "Q" dashed at=@{b} above
        choice:
          show: 'pH @{it}'
          right: {value: (a + b) / 2}
          wrong:
            - value: a
              why: P is at its best there, but Q hardly works, so the intermediate just piles up.
            - value: b
              why: Q is at its best there, but P gives it almost no intermediate to work on.
            - value: max(a, b) + 2
              why: A higher pH does not simply speed enzymes up. Both are past their peaks there.
        verify: near(answer, argmax(f(x) = min(exp(-(x - a)^2 / 5), exp(-(x - b)^2 / 5)), 0, 12), 0.01)
        steps:
          - title: Decide which curve matters at each pH
            text: |
              The product needs both steps, so at any pH its rate is given by the **lower** of the two curves.
          - title: Try each enzyme's own best pH
            text: |
              At pH @{a}, Q is almost inactive. At pH @{b}, P is. Either way, very little product forms.
          - title: Find where the lower curve is highest
            text: |
              That is where the curves cross, at pH @{(a + b) / 2}. Both enzymes work at nearly half speed, and a move either way slows one of them.
        takeaway: Each enzyme works in a narrow range of pH, and a pathway is only as fast as its slowest step.
      - id: recharge-adp
        title: Which compounds can make ATP
        skill: 1
        kind: chain
        variants:
          - {g: [62, 14, 43], yes: X and Z, no: Y, best: X}
          - {g: [21, 49, 43], yes: Y and Z, no: X, best: Y}
        prompt: |
          Splitting ATP into ADP and phosphate has $\Delta G = -30$ kJ/mol. The table gives $\Delta G$ for splitting the phosphate from three other compounds, under the same conditions.

          | Compound | ΔG (kJ/mol) |
          |---|---|
          | X | −@{g[1]} |
          | Y | −@{g[2]} |
          | Z | −@{g[3]} |

          Given suitable enzymes, which of them can **make** ATP by passing their phosphate to ADP?
        choice:
          right: '@{yes} only'
          wrong:
            - text: '@{no} only'
              why: That is the compound that ATP could make. It releases less than the 30 kJ/mol that making ATP takes.
            - text: '@{best} only'
              why: It releases the most, but any compound that releases more than 30 kJ/mol will do.
            - text: All three of them
              why: All three release energy, but @{no} releases only @{min(g)} kJ/mol, which does not cover the cost of ATP.
        steps:
          - title: Reverse the splitting of ATP
            text: |
              Making ATP from ADP is the same reaction run backward, so it has $\Delta G = +30$ kJ/mol.
          - title: Couple that to each compound
            text: |
              For X, Y and Z in turn, in kJ/mol:
              $$\begin{aligned} 30 - @{g[1]} &= @{30 - g[1]} \\ 30 - @{g[2]} &= @{30 - g[2]} \\ 30 - @{g[3]} &= @{30 - g[3]} \end{aligned}$$
          - title: Keep the negative totals
            text: |
              Only @{yes} release more energy than ATP stores.
        takeaway: ATP is made by reactions that release more energy than it does, and it drives those that need less.
      - id: antifreeze-antidote
        title: An antidote that is also a substrate
        skill: 2
        kind: chain
        prompt: |
          Ethylene glycol, found in antifreeze, does most of its harm after a liver enzyme starts converting it into toxic acids. The kidneys slowly remove the unchanged glycol. Ethanol binds in the same active site, and veterinarians have used it as an antidote. A dog has swallowed an unusually **large** amount of glycol. Compared with a smaller poisoning, how well will the same level of ethanol block the enzyme?
        choice:
          right: Less well, since glycol wins more of the active sites
          wrong:
            - text: Equally well, since ethanol has denatured the enzyme
              why: Ethanol only occupies the active site for a moment. The enzyme keeps its shape and can bind glycol next.
            - text: Equally well, since the number of enzymes is the same
              why: The two molecules compete for those enzymes, so the share that each gets depends on their concentrations.
            - text: Better, since there is more glycol for ethanol to bind
              why: A competitive inhibitor binds the enzyme, not the substrate.
        steps:
          - title: Identify the kind of inhibition
            text: |
              Ethanol and glycol fit the same active site, and only one can be there at a time. That is competition.
          - title: Explain why the antidote works
            text: |
              While ethanol keeps most of the enzymes busy, little glycol becomes acid, and the kidneys have time to remove it.
          - title: Raise the concentration of glycol
            text: |
              Each time a site comes free, glycol is now more likely to reach it before ethanol does. More toxin forms at the same level of ethanol.
        takeaway: A competitive inhibitor's effect depends on how much substrate it is competing with.
      - id: branched-feedback
        title: Flooding a branched pathway
        skill: 2
        kind: chain
        variants:
          - {add: X, oth: Y, enz: 2, free: 3}
          - {add: Y, oth: X, enz: 3, free: 2}
        prompt: |
          A bacterium makes amino acids X and Y by the pathway shown, using enzymes 1, 2 and 3. X inhibits only enzyme 2, and Y inhibits only enzyme 3. Enzyme 1 runs at a steady rate, and neither of the others is working at its limit. A large amount of @{add} is supplied from outside. What happens at first to the rates at which the cell **makes** the two amino acids?
        figures:
          - alt: Enzyme 1 turns A into B. Enzyme 2 turns B into X, and enzyme 3 turns B into Y.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                A [pos="0,0!"]; B [pos="1.2,0!"]; X [pos="2.4,0.5!"]; Y [pos="2.4,-0.5!"]
                A -> B [label="1"]; B -> X [label="2"]; B -> Y [label="3"]
              }
        choice:
          right: '@{add} is made more slowly, and @{oth} faster'
          wrong:
            - text: '@{oth} is made more slowly, and @{add} faster'
              why: The cell holds more @{add}, but that comes from outside. @{add} inhibits its own branch, not the other.
            - text: Both of them are made more slowly
              why: That would follow if @{add} inhibited enzyme 1, before the fork. The supply of B is unchanged.
            - text: Both are made just as fast as they were before
              why: A steady supply of B does not fix how it is shared. @{add} slows one of the two enzymes that use it.
        steps:
          - title: Find the enzyme that the added product affects
            text: |
              @{add} inhibits enzyme @{enz}, so less B is turned into @{add}.
          - title: See what happens at the fork
            text: |
              Enzyme 1 keeps making B, but one of its two outlets has narrowed. B builds up.
          - title: Follow the other branch
            text: |
              Enzyme @{free} now has more substrate and room to speed up, so @{oth} is made faster.
        takeaway: Feedback inhibition just after a fork shuts one branch and leaves more material for the other.
  - id: respiration-and-fermentation
    title: Respiration and Fermentation
    cards:
      - title: Where the carbon goes
        text: |
          **Glycolysis**, in the cytosol, splits a six-carbon glucose into two three-carbon pyruvates and releases no CO₂. In a mitochondrion, each pyruvate loses one carbon as CO₂ and becomes a two-carbon acetyl group. The **citric acid cycle** then releases two CO₂ for each acetyl group that enters.

          So all the carbon of a fuel leaves as a gas. Atoms are never turned into energy: they are only rearranged.
        figures:
          - alt: One glucose becomes two pyruvates, then two acetyl groups with two CO2 released, and the citric acid cycle releases four more CO2.
            graph: |
              digraph {
                node [shape=box]; ranksep=0.22
                Glucose -> "2 pyruvate" -> "2 acetyl" -> "Citric acid cycle"
                node [shape=plaintext]
                "2 pyruvate" -> "2 CO₂"; {rank=same; "Citric acid cycle" -> "4 CO₂"}
              }
      - title: Where the electrons go
        text: |
          As the fuel is taken apart, its electrons are loaded onto carriers, mainly NAD⁺, which becomes **NADH**. NADH unloads them into the **electron transport chain** of the inner mitochondrial membrane and is ready to be used again.

          The chain uses their energy to pump H⁺ across the membrane. The H⁺ flows back through **ATP synthase**, which makes most of the cell's ATP. At the end of the chain, O₂ takes the electrons and becomes water.
      - title: Living without oxygen
        text: |
          With no O₂ the chain stops, and NADH cannot unload there. **Fermentation** frees the NAD⁺ by turning pyruvate into lactate (in muscle) or ethanol and CO₂ (in yeast). Glycolysis can then continue, but its **2 ATP** per glucose are all that the cell gets. Most of the energy stays in the product.

          Aerobic respiration yields about **30 to 32 ATP**. At 30 each, 60 ATP cost $60/30 = 2$ glucose by respiration, but $60/2 = 30$ by fermentation.
    problems:
      - id: electron-to-water
        title: From food to ATP
        skill: 3
        kind: recall
        prompt: |
          Most of the energy that a cell gets from glucose reaches ATP by one route. Put its stages in order, from cause to effect.
        order:
          - text: NAD⁺ takes electrons from the fuel
            why: The energy starts in the electrons of glucose and its fragments.
          - text: NADH gives electrons to the chain
            why: The carrier must be loaded before it can deliver.
          - text: H⁺ is pumped across a membrane
            why: The pumps are powered by electrons moving along the chain.
          - text: H⁺ flows back through ATP synthase
            why: It flows back only because pumping has built up a gradient.
        steps:
          - title: Start with the fuel
            text: |
              Glycolysis and the citric acid cycle strip electrons from it and store them in NADH.
          - title: Spend the electrons' energy
            text: |
              NADH hands them to the transport chain, which pumps H⁺ as they pass toward oxygen.
          - title: Cash in the gradient
            text: |
              Like water behind a dam, the H⁺ runs back through ATP synthase and drives it.
        takeaway: Energy passes from fuel to NADH to a gradient of H⁺, and only then to ATP.
      - id: labeled-atoms
        title: Following a labeled atom
        skill: 3
        variants:
          - {what: breathes O₂ made of a heavy isotope of oxygen, key: water, role: 'O₂ takes no part in glycolysis or the citric acid cycle. It is used at the end of the electron transport chain.', fate: 'There each oxygen atom takes two electrons and two H⁺, and becomes H₂O.', note: 'The oxygen in newly made CO₂ comes from the fuel and from water, not directly from O₂.'}
          - {what: is fed glucose made with a heavy isotope of carbon, key: gas, role: 'The carbon of glucose passes through glycolysis into pyruvate, which enters a mitochondrion.', fate: 'The oxidation of pyruvate and the citric acid cycle release that carbon as CO₂.', note: 'Only energy goes on to ATP, which is rebuilt from ADP and phosphate that the cell already has.'}
        prompt: |
          A resting mouse @{what}. When its cells use this in aerobic respiration, which product do the labeled atoms form directly?
        choice:
          pick: key
          options:
            - id: water
              text: Water
              why: Water contains no carbon. It is the hydrogen from the fuel that can end up there.
            - id: gas
              text: Carbon dioxide
              why: We breathe O₂ in and CO₂ out, but one is not made from the other. O₂ is used in a different stage.
            - id: atp
              text: ATP
              why: ATP receives energy from respiration, but its atoms come from ADP and phosphate.
            - id: lac
              text: Lactate
              why: Lactate is a product of fermentation, not of aerobic respiration.
        steps:
          - title: Find where the labeled molecule enters respiration
            text: |
              @{role}
          - title: See what happens to its atoms there
            text: |
              @{fate}
          - title: Rule out the tempting alternative
            text: |
              @{note}
        takeaway: In respiration, the carbon of the fuel becomes CO₂ and the oxygen that is breathed in becomes water.
      - id: glucose-without-air
        title: A muscle after its oxygen runs out
        skill: 4
        variants:
          - {g: 4, y: 30}
          - {g: 3, y: 32}
          - {g: 5, y: 30}
        prompt: |
          With oxygen, a piece of muscle uses @{g} µmol of glucose a minute and gains @{y} ATP from each molecule. Without oxygen it ferments, gaining 2 ATP from each. How fast would it have to use glucose to make ATP at the same rate as before?
        number:
          answer: g * y / 2
          unit: µmol/min
          slips:
            - value: g * y
              why: That is the ATP needed each minute. Each fermented glucose supplies two of them.
            - value: y / 2
              why: That is the factor by which glucose use rises. It still has to be applied to the @{g} µmol a minute.
        verify: sumOf(f(x) = y, 1, g) == answer + answer
        steps:
          - title: Find the demand for ATP
            text: |
              With oxygen, the muscle makes $@{g} \times @{y} = @{g * y}$ µmol of ATP a minute.
          - title: Meet that demand by glycolysis alone
            text: |
              Each glucose now supplies only 2 ATP, so the muscle needs $@{g * y}/2 = @{g * y / 2}$ µmol of glucose a minute.
          - title: Check with the ratio of the yields
            text: |
              Respiration yields @{y / 2} times as much, so fermentation should take @{y / 2} times the fuel, and $@{y / 2} \times @{g} = @{g * y / 2}$.
        takeaway: A fermenting cell must use about fifteen times as much glucose to get the same ATP.
      - id: cycle-without-oxygen
        title: A cycle that uses no oxygen
        skill: 3
        kind: chain
        prompt: |
          No reaction of the citric acid cycle uses O₂. Yet when isolated mitochondria with plenty of pyruvate run out of O₂, they stop releasing CO₂ almost at once. What has the cycle run short of?
        choice:
          right: NAD⁺, to accept electrons
          wrong:
            - text: NADH, to supply electrons
              why: The cycle makes NADH. With the chain stopped, NADH piles up.
            - text: Oxygen gas, to combine with carbon
              why: The cycle's CO₂ is cut from acids that already contain oxygen. It is not made by joining carbon to O₂.
            - text: Carbon compounds, to break down
              why: There is plenty of pyruvate. The fuel is present but cannot be oxidized.
        steps:
          - title: Find the step that does use oxygen
            text: |
              O₂ takes electrons from the end of the transport chain. Without it, the chain fills up and can accept no more.
          - title: Work backward to the carrier
            text: |
              NADH now has nowhere to unload, so the mitochondrion's small stock of NAD⁺ all becomes NADH.
          - title: Work backward to the cycle
            text: |
              The steps that release CO₂ must pass electrons to NAD⁺. With none free, they stop.
        takeaway: The citric acid cycle depends on oxygen indirectly, because the chain recycles its NAD⁺.
      - id: share-fermented
        title: A muscle using both pathways
        skill: 4
        kind: chain
        variants:
          - {N: 50, A: 380}
          - {N: 40, A: 500}
          - {N: 60, A: 260}
        let:
          r: (A - 2 * N) / 28
        prompt: |
          During a sprint, a muscle uses @{N} µmol of glucose and gains @{A} µmol of ATP from it. Each glucose is either respired, for 30 ATP, or fermented, for 2 ATP and 2 lactate. How much lactate is made?
        number:
          answer: 2 * (N - r)
          unit: µmol
          slips:
            - value: N - r
              why: That is the glucose that was fermented. Each six-carbon glucose gives two three-carbon lactates.
            - value: 2 * r
              why: That doubles the glucose that was respired, which makes no lactate.
        verify: near(answer + 30 * (N - answer / 2), A)
        steps:
          - title: Suppose that all the glucose were fermented
            text: |
              That would give $2 \times @{N} = @{2 * N}$ µmol of ATP. The muscle gained $@{A} - @{2 * N} = @{A - 2 * N}$ µmol more.
          - title: Credit the extra ATP to respiration
            text: |
              Respiring a glucose gives $30 - 2 = 28$ more ATP than fermenting it. So the amount respired, in µmol, is
              $$\frac{@{A - 2 * N}}{28} = @{r}$$
          - title: Turn the rest into lactate
            text: |
              The other $@{N} - @{r} = @{N - r}$ µmol were fermented, giving $2 \times @{N - r} = @{2 * (N - r)}$ µmol of lactate.
          - title: Check the ATP
            text: |
              The two pathways together give $30(@{r}) + 2(@{N - r}) = @{A}$ µmol.
        takeaway: Respiring even a small share of the glucose can supply most of a cell's ATP.
  - id: photosynthesis
    title: Photosynthesis
    cards:
      - title: Two linked stages
        text: |
          In the **light reactions**, chlorophyll in a chloroplast's thylakoid membranes absorbs light, which raises electrons to a high energy. They are replaced by splitting water, which releases O₂. The electrons pass along a chain that pumps H⁺, and end up in **NADPH**. The H⁺ flows back and drives the making of **ATP**.

          In the surrounding fluid, the **stroma**, the **Calvin cycle** spends that ATP and NADPH to turn CO₂ into a three-carbon sugar. The cycle absorbs no light itself. The plant builds glucose and starch from its product.
        figures:
          - alt: The light reactions take in light and water and give off oxygen. They pass ATP and NADPH to the Calvin cycle, which takes in CO2 and gives sugar.
            graph: |
              digraph {
                layout=neato; node [shape=box]
                L [label="Light\nreactions", pos="1.4,1.1!"]; C [label="Calvin\ncycle", pos="1.4,0!"]
                node [shape=plaintext]
                a [label="Light,\nH₂O", pos="0,1.1!"]; b [label="O₂", pos="2.8,1.1!"]
                c [label="CO₂", pos="0,0!"]; d [label="Sugar", pos="2.8,0!"]
                a -> L -> b; c -> C -> d; L -> C [label="ATP, NADPH"]
              }
      - title: The scarcest need sets the pace
        text: |
          Photosynthesis needs light, CO₂ and enough warmth for its enzymes. The **limiting factor** is the one that raises the rate when you increase it alone.

          Where a graph slopes upward, the factor on its horizontal axis is limiting. Where it is level, something else is. To find what, compare two curves that differ in just one condition.

          A plant also respires all the time. It gains carbon only when photosynthesis is faster than respiration.
        figures:
          - alt: The rate of photosynthesis rises with light and then levels off. Light limits the rising part, and another factor limits the level part.
            plot: |
              x 0..10 "Light" bare
              y 0..10 "Rate" bare
              axes height=120
              fn 7*tanh(x/2.5)
              text 3.4,2.5 "Light limits"
              text 7,8.3 "Another factor limits"
    problems:
      - id: sunlight-to-starch
        title: From sunlight to starch
        skill: 5
        kind: recall
        prompt: |
          Energy from sunlight ends up in a grain of starch in a leaf. Put the forms that it takes on the way in order.
        order:
          - text: Excited electrons in chlorophyll
            why: Absorbing light raises an electron to a higher energy.
          - text: A gradient of H⁺ across a membrane
            why: Excited electrons drive pumps as they pass along a transport chain.
          - text: ATP in the stroma
            why: H⁺ flowing back through ATP synthase makes it.
          - text: A three-carbon sugar
            why: The Calvin cycle spends ATP to build this sugar, from which starch is made.
        steps:
          - title: Begin where light is absorbed
            text: |
              Chlorophyll captures the energy by passing it to its electrons.
          - title: Turn moving electrons into a usable fuel
            text: |
              Just as in a mitochondrion, a transport chain pumps H⁺, and the returning H⁺ drives ATP synthase.
          - title: Put the energy into a lasting form
            text: |
              ATP lasts only moments. The Calvin cycle spends it, along with NADPH, to build sugar that can be stored.
        takeaway: The light reactions capture energy in short-lived carriers, and the Calvin cycle stores it in sugar.
      - id: limit-at-a-point
        title: What holds a leaf back
        skill: 6
        variants:
          - {px: 1, py: 4, key: light, where: 'on the rising part, where all three curves coincide', slope: 'The curve is rising at X, so more light raises the rate.', oth: 'At this light level all three curves coincide, so neither extra CO₂ nor extra warmth helps.', res: Light}
          - {px: 8, py: 12, key: gas, where: 'on the level part of the lowest curve', slope: 'The curve is level at X, so more light would not help.', oth: 'At this light level the warmer leaf does hardly any better, but extra CO₂ doubles the rate.', res: CO₂}
        prompt: |
          A leaf is tested at 20 °C in normal air, then at 25 °C in normal air, and then at 20 °C with extra CO₂. What mainly limits its photosynthesis at point X, at 20 °C in normal air?
        figures:
          - alt: Three curves rise together in dim light. The normal one levels off at a rate of 12, the warmer one just above it, and the one with extra CO2 at 24. X is @{where}.
            plot: |
              x 0..10 "Light intensity" step=2
              y 0..28 "Rate of photosynthesis" step=4
              axes legend
              curve 0,0 1,4 2,8 3,11 4.5,12 10,12 "Normal"
              curve 0,0 1,4 2,8 3,11.4 4.5,12.8 10,12.8 "Warmer" dotted
              curve 0,0 1,4 2,8 4,16 6,22.5 8,24 10,24 "Extra CO₂" dashed
              point @{px},@{py} "X" below-right
        choice:
          pick: key
          options:
            - id: light
              text: The light intensity
              why: The curve is level at X, so brighter light makes no difference.
            - id: gas
              text: The supply of CO₂
              why: Extra CO₂ helps in bright light, but at X it gives just the same rate.
            - id: temp
              text: The temperature
              why: At the light level of X, the warmer leaf has almost the same rate.
            - id: oxy
              text: The supply of O₂
              why: O₂ is a product of photosynthesis, not something that it needs.
        steps:
          - title: Look at the slope at the marked point
            text: |
              @{slope}
          - title: Compare the curves at that light level
            text: |
              @{oth}
          - title: Name the factor that makes a difference
            text: |
              @{res} is the only one of the three whose increase clearly raises the rate, so it is the limiting factor.
        takeaway: A factor is limiting only where increasing it would raise the rate.
      - id: sugar-in-the-dark
        title: Making sugar without light
        skill: 5
        kind: chain
        prompt: |
          A researcher breaks open chloroplasts and separates the green thylakoid membranes from the stroma, keeping all the enzymes active. Which mixture can make sugar in complete **darkness**?
        choice:
          right: Stroma, CO₂, ATP and NADPH
          wrong:
            - text: Thylakoids, CO₂, ATP and NADPH
              why: The supplies are right, but the enzymes of the Calvin cycle are in the stroma.
            - text: Stroma, thylakoids, CO₂ and water
              why: That is a whole chloroplast's equipment, but in the dark the thylakoids make no ATP or NADPH.
            - text: Stroma, O₂, ATP and NADPH
              why: There is energy but no carbon. Sugar is built from CO₂.
        steps:
          - title: Locate the stage that builds sugar
            text: |
              The Calvin cycle does, and its enzymes are dissolved in the stroma.
          - title: List what that stage consumes
            text: |
              It needs CO₂ for carbon, ATP for energy and NADPH for electrons.
          - title: Replace what light would provide
            text: |
              Lit thylakoids normally supply the ATP and NADPH. If these are added ready-made, neither light nor thylakoids are needed.
        takeaway: The Calvin cycle gets its energy from light only by way of ATP and NADPH.
      - id: calvin-budget
        title: Sugar from a fixed supply
        skill: 5
        kind: chain
        variants:
          - {A: 180, N: 144}
          - {A: 270, N: 144}
          - {A: 144, N: 120}
        let:
          c: min(A / 3, N / 2)
        prompt: |
          The Calvin cycle uses 3 ATP and 2 NADPH for each CO₂ that it turns into sugar. When the light goes off, a model chloroplast has @{A} ATP, @{N} NADPH and plenty of CO₂. How many six-carbon glucose molecules can it still make?
        number:
          answer: c / 6
          slips:
            - value: max(A / 3, N / 2) / 6
              why: 'That is what the @{A / 3 > N / 2 ? "ATP" : "NADPH"} could pay for, but the @{A / 3 > N / 2 ? "NADPH" : "ATP"} runs out sooner.'
            - value: c
              why: That is the number of CO₂ molecules fixed. Each glucose takes six.
        verify: answer == countOf(f(x) = 18 * x <= A and 12 * x <= N, 1, 200)
        steps:
          - title: See how much carbon each supply could fix
            text: |
              The ATP is enough for $@{A}/3 = @{A / 3}$ CO₂, and the NADPH for $@{N}/2 = @{N / 2}$.
          - title: Find which supply runs out
            text: |
              The cycle needs both, and in the dark neither is replaced. It stops after @{c} CO₂, when the @{A / 3 > N / 2 ? "NADPH" : "ATP"} is gone.
          - title: Gather the carbon into glucose
            text: |
              Each CO₂ brings one carbon atom, and a glucose has six.
              $$\frac{@{c}}{6} = @{c / 6}$$
        takeaway: The Calvin cycle stops as soon as either product of the light reactions runs out.
      - id: sun-and-shade
        title: Two plants and a brighter lamp
        skill: 6
        kind: chain
        variants:
          - {a: 300, b: 600, key: P, p: 'P climbs from about 9 to 14', q: 'Q stays at about 5'}
          - {a: 50, b: 100, key: both, p: 'P climbs from about 0 to 2', q: 'Q climbs from about 2 to 4'}
        prompt: |
          The graph shows the net uptake of CO₂ by two plants, which is photosynthesis minus respiration. Both grow at a light intensity of @{a}. Whose photosynthesis is limited by light there, so that doubling the light would clearly speed it up?
        figures:
          - alt: P starts at −2 in darkness and passes 0 at a light intensity of 50, 2 at 100, 9 at 300 and 14 at 600. Q starts at −0.5, passes 2 at 50 and 4 at 100, and is level at 5 from about 250 onward.
            plot: |
              x 0..600 "Light intensity" step=100
              y -4..16 "Net CO₂ uptake" step=4
              fn 18*tanh(x/430) - 2 "P" at=450
              fn 5.5*tanh(x/90) - 0.5 "Q" dashed at=450 above
        choice:
          pick: key
          options:
            - id: P
              text: That of P only
              why: Q does level off in brighter light, but at @{a} its curve is still rising steeply.
            - id: Q
              text: That of Q only
              why: The height of a curve does not show what limits it. P's curve is rising at @{a}, so P is short of light.
            - id: both
              text: That of both plants
              why: Q has the lower rate, but its curve is level at @{a}, so something other than light limits it.
            - id: none
              text: That of neither plant
              why: That would need both curves to be level from @{a} to @{b}, and P's is not.
        verify: 'u = 18 * (tanh(b / 430) - tanh(a / 430)) > 0.5; w = 5.5 * (tanh(b / 90) - tanh(a / 90)) > 0.5; answer == (u ? (w ? "both" : "P") : (w ? "Q" : "none"))'
        steps:
          - title: Decide which feature of a curve to read
            text: |
              Light is limiting where the curve slopes upward. Respiration only shifts a whole curve down, so the height does not matter.
          - title: Follow each curve as the light doubles
            text: |
              From @{a} to @{b}, @{p}, while @{q}.
          - title: Draw the conclusion
            text: |
              @{key == "P" ? "Only P responds. Q, like a plant of the forest floor, already has all the light that it can use." : "Both respond. In light this dim, even a plant that is adapted to shade could use more."}
        takeaway: Whether light is limiting depends on the slope of that plant's own curve at that intensity.
