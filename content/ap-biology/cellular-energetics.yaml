skills:
  - Explain why an enzyme is specific and what it does to activation energy
  - Interpret enzyme rate data for temperature, pH, substrate and inhibitors
  - Explain how ATP couples energy-releasing reactions to cellular work
  - Trace energy and matter through the light reactions and the Calvin cycle
  - Trace carbon and electrons through respiration and fermentation
  - Predict how a change to a proton gradient affects ATP output and oxygen use
lessons:
  - id: enzymes
    title: Enzymes at Work
    cards:
      - title: A lower barrier, the same drop
        text: |
          Reactants must climb to a transition state before they can become products. That climb is the **activation energy**. An enzyme lowers it, but leaves the energies of the reactants and products alone, so the overall change $\Delta G$ is the same.

          The enzyme is not used up. It is **specific** because only a substrate with a matching shape and charge binds well to the R groups that line its **active site**.
        figures:
          - alt: Two energy curves start and end at the same levels. The dashed curve, with an enzyme, has a much lower peak.
            plot: |
              x 0..10 "Progress of reaction" bare
              y 0..11 "Free energy" bare
              axes height=130 legend
              curve 0,4 1.5,4 5,10 8.5,1.5 10,1.5 "No enzyme"
              curve 0,4 1.5,4 5,6 8.5,1.5 10,1.5 "Enzyme" dashed
      - title: What sets the rate
        text: |
          A rate is the slope of a product-time graph. If product rises from 2 to 14 µmol in 4 minutes, the rate is $12/4 = 3$ µmol/min. The curve flattens when the substrate runs out or the enzyme stops working.

          More substrate raises the rate until the active sites are **saturated**. Warming brings more frequent and more energetic collisions, until the enzyme **denatures**, which is often permanent. Cold only slows it. A pH far from the optimum changes the charges on R groups and so disturbs binding and folding.
      - title: Two ways to inhibit
        text: |
          A **competitive** inhibitor resembles the substrate and binds reversibly in the active site. Enough substrate crowds it out, so the maximum rate can still be reached.

          A **noncompetitive** inhibitor binds at another place, an **allosteric site**, and changes the enzyme's shape. Substrate cannot dislodge it, so the maximum rate falls. To tell them apart, compare the rates at a very high substrate concentration.
    problems:
      - id: energy-profile
        title: Adding an enzyme to an energy profile
        skill: 1
        variants:
          - {r: 40, top: 120, p: 20, cut: 50}
          - {r: 60, top: 140, p: 20, cut: 30}
          - {r: 80, top: 140, p: 20, cut: 40}
        prompt: |
          The graph shows a reaction with no enzyme. An enzyme lowers the free energy of its transition state by @{cut} kJ/mol. What are the activation energy $E_a$ and the overall change $\Delta G$ of the catalyzed reaction, in kJ/mol?
        figures:
          - alt: Free energy starts at @{r} kJ/mol, peaks at @{top} and ends at @{p}.
            plot: |
              x 0..10 "Progress of reaction" bare
              y 0..160 "Free energy (kJ/mol)" step=20
              curve 0,@{r} 1.5,@{r} 5,@{top} 8.5,@{p} 10,@{p}
        choice:
          show: '$E_a = @{it[1]}$ and $\Delta G = @{it[2]}$'
          right: {value: '[top - cut - r, p - r]'}
          wrong:
            - value: '[top - cut, p - r]'
              why: That measures the new peak from zero. The climb starts at the level of the reactants.
            - value: '[top - cut - r, p - r - cut]'
              why: That lowers the products along with the peak. An enzyme does not change the energy released.
            - value: '[top - cut, p - r - cut]'
              why: That measures the peak from zero and also lets the enzyme change the energy of the products.
        verify: r + answer[1] + cut == top and r + answer[2] == p
        steps:
          - title: Lower the peak
            text: |
              The transition state is the top of the curve. With the enzyme it lies at $@{top} - @{cut} = @{top - cut}$ kJ/mol.
          - title: Measure the climb from the reactants
            text: |
              They still start at @{r} kJ/mol.
              $$E_a = @{top - cut} - @{r} = @{top - cut - r}\ \text{kJ/mol}$$
          - title: Compare the two ends
            text: |
              The reactants and products are the same molecules with or without the enzyme.
              $$\Delta G = @{p} - @{r} = @{p - r}\ \text{kJ/mol}$$
        takeaway: An enzyme changes how high the barrier is, never how far the products lie below the reactants.
      - id: initial-rate-scaled
        title: Predicting an initial rate
        skill: 2
        kind: chain
        variants:
          - {t1: 2, y1: 30, k: 3}
          - {t1: 4, y1: 30, k: 2}
          - {t1: 2, y1: 20, k: 4}
        prompt: |
          The graph shows the oxygen released when catalase is mixed with hydrogen peroxide. The trial is repeated with @{k} times as much catalase and nothing else changed. The substrate saturates the enzyme at the start of both trials. What initial rate is expected in the new trial?
        figures:
          - alt: Oxygen rises in a straight line from 0 to a marked point of @{y1} mL at @{t1} minutes, then bends and levels off at 50 mL by 10 minutes.
            plot: |
              x 0..12 "Time (min)" step=2
              y 0..60 "O₂ released (mL)" step=10
              fn min(x, @{t1})*@{y1 / t1} + @{50 - y1}*tanh(max(0, x - @{t1})*@{y1 / t1}/@{50 - y1})
              point @{t1},@{y1}
        number:
          answer: k * y1 / t1
          unit: mL/min
          slips:
            - value: y1 / t1
              why: That is the rate in the trial shown. With @{k} times as many working active sites, it rises in proportion.
            - value: k * 50 / 12
              why: That averages over all 12 minutes, including the time after the substrate has run out.
        verify: near(integrate(rate(t) = answer / k, 0, t1), y1)
        steps:
          - title: Use the straight part of the curve
            text: |
              The initial rate is the slope before the substrate runs low. The line reaches @{y1} mL at @{t1} min.
              $$\frac{@{y1}\ \text{mL}}{@{t1}\ \text{min}} = @{y1 / t1}\ \text{mL/min}$$
          - title: Decide what limits that rate
            text: |
              Every active site is busy, so the rate is proportional to the number of enzyme molecules.
          - title: Scale up to the new trial
            text: |
              The rate becomes $@{k} \times @{y1 / t1} = @{k * y1 / t1}$ mL/min. The curve will still level off at 50 mL, since the amount of peroxide is the same.
        takeaway: More enzyme makes product faster, but the amount of substrate decides how much is made.
      - id: binding-pocket
        title: Redesigning an active site
        skill: 1
        kind: chain
        prompt: |
          A protease cuts a peptide beside whichever R group fits into a pocket in its active site. The table gives its relative rate with four R groups.

          | R group | Rate |
          |---|---|
          | Long, positive | 100 |
          | Short, positive | 6 |
          | Long, uncharged | 2 |
          | Long, negative | 0 |

          Which change at the bottom of the pocket is most likely to make the enzyme prefer long, **negative** R groups?
        choice:
          right: Replacing a negative amino acid with a positive one
          wrong:
            - text: Replacing a positive amino acid with a negative one
              why: That assumes that a pocket binds R groups of its own charge. Like charges repel.
            - text: Replacing a negative amino acid with a nonpolar one
              why: That removes the repulsion but offers no attraction. A nonpolar pocket favors nonpolar R groups.
            - text: Replacing a small amino acid with a bulky, uncharged one
              why: That makes the pocket shallower, which selects for short R groups and not for a charge.
        steps:
          - title: Compare R groups of the same length
            text: |
              Among the long ones, positive is far better than uncharged, and negative fails. The pocket must hold a negative charge.
          - title: Compare R groups of the same charge
            text: |
              A short positive group works poorly, so that negative charge lies deep, where only a long group reaches it.
          - title: Design the complement of the new substrate
            text: |
              A long negative group needs a deep pocket with a positive charge at the bottom. So the negative amino acid there should be swapped for a positive one.
        takeaway: An active site is complementary to its substrate in both shape and charge.
      - id: why-the-plateau
        title: Why a reaction stopped
        skill: 2
        kind: chain
        variants:
          - {sub: 20, enz: 0, key: out}
          - {sub: 0, enz: 20, key: dead}
        prompt: |
          An enzyme is mixed with its substrate in a warm buffer. Product builds up for 10 minutes, then stops at 20 µmol in each of three identical tubes. A student then makes one addition to each tube.

          | Addition | Further product (µmol) |
          |---|---|
          | Buffer | 0 |
          | Fresh substrate | @{sub} |
          | Fresh enzyme | @{enz} |

          Why had the reaction stopped?
        choice:
          pick: key
          options:
            - id: out
              text: The substrate had been used up
              why: Fresh enzyme made more product, so there was still substrate in the tube.
            - id: dead
              text: The enzyme had lost its shape
              why: Fresh substrate was converted, so the original enzyme still worked.
            - id: sat
              text: The active sites were saturated
              why: A saturated enzyme works at its top speed. Saturation flattens a graph of rate, not a graph of product.
            - id: spent
              text: The enzyme had turned into product
              why: An enzyme is a catalyst, not a reactant. The product is made from the substrate.
        steps:
          - title: List what the reaction needs
            text: |
              Product forms only while there is both substrate and working enzyme. Buffer alone restarts nothing, so one of the two is missing.
          - title: See which addition restarts it
            text: |
              Fresh @{key == "out" ? "substrate" : "enzyme"} yields another 20 µmol, so the tube must still have held @{key == "out" ? "working enzyme" : "substrate"}.
          - title: Confirm with the remaining tube
            text: |
              @{key == "out" ? "Fresh enzyme makes nothing, because it has no substrate left to act on." : "Fresh substrate makes nothing, because the original enzyme has denatured in the warmth."}
        takeaway: To find why a reaction stopped, add back one ingredient at a time.
      - id: pretreated-enzyme
        title: Cold and heat compared
        skill: 2
        kind: chain
        prompt: |
          Samples of an enzyme are held at one temperature for 30 minutes, then tested with substrate at another.

          | Held at (°C) | Tested at (°C) | Rate |
          |---|---|---|
          | 35 | 35 | 100 |
          | 5 | 5 | 20 |
          | 5 | 35 | 100 |
          | 55 | 35 | 30 |

          What rate is predicted for a sample held at 55 °C and then tested at 5 °C?
        choice:
          right: About 6, since fewer enzymes work and each works slowly
          wrong:
            - text: About 20, since cooling refolds the heated enzymes
              why: Cooling to 35 °C did not restore the heated sample, so the damage is lasting.
            - text: About 30, since cold has no effect on this enzyme
              why: Cold leaves no lasting damage, but it does cut the rate to a fifth while the enzyme is cold.
            - text: About 0, since cold denatures the remaining enzymes
              why: The sample held at 5 °C had full activity when warmed, so cold does not denature this enzyme.
        steps:
          - title: Work out what cold does
            text: |
              At 5 °C the rate is 20% of normal, but it returns to 100 on warming. Cold slows molecular motion without harming the enzyme.
          - title: Work out what heat does
            text: |
              After 55 °C the rate is only 30, even back at 35 °C. About 70% of the molecules have been denatured for good.
          - title: Apply both effects
            text: |
              The 30% that survive each work at a fifth of their usual speed.
              $$100 \times 0.30 \times 0.20 = 6$$
        takeaway: Cold slows an enzyme reversibly, while heat can remove enzyme molecules permanently.
      - id: ph-and-charge
        title: Explaining one side of a pH curve
        skill: 2
        kind: chain
        variants:
          - {ph: 3, key: asp, level: higher, move: 'Both R groups tend to hold an H⁺', res: 'Glutamate is still in its working form, but aspartate has lost the negative charge that it needs'}
          - {ph: 8, key: glu, level: lower, move: 'Both R groups tend to give up their H⁺', res: 'Aspartate is still in its working form, but glutamate no longer has the H⁺ that it needs'}
        prompt: |
          An enzyme works only while an aspartate in its active site is in the form –COO⁻ and a nearby glutamate is in the form –COOH. The enzyme stays folded across the range shown. What best explains its low activity at pH @{ph}?
        figures:
          - alt: Activity is low at pH 3, peaks a little above pH 5 and is near zero at pH 8.
            plot: |
              x 2..9 "pH" step=1
              y 0..100 "Activity (%)" step=25
              axes height=130
              fn 112/(1 + 10^(4 - x) + 10^(x - 6.4))
        choice:
          pick: key
          options:
            - id: asp
              text: The aspartate has gained an H⁺
              why: R groups gain H⁺ when the pH falls. At pH 8, H⁺ is scarcer than at the optimum.
            - id: glu
              text: The glutamate has lost an H⁺
              why: R groups lose H⁺ when the pH rises. At pH 3, H⁺ is more plentiful than at the optimum.
            - id: asplost
              text: The aspartate has lost an H⁺
              why: Aspartate without its H⁺ is –COO⁻, which is the form that the enzyme needs.
            - id: glugain
              text: The glutamate has gained an H⁺
              why: Glutamate with its H⁺ is –COOH, which is the form that the enzyme needs.
        steps:
          - title: Compare the H⁺ level with that at the optimum
            text: |
              The peak is near pH 5. At pH @{ph} the concentration of H⁺ is far @{level}.
          - title: Predict what the two R groups do
            text: |
              A carboxyl group is –COOH when H⁺ is plentiful and –COO⁻ when it is scarce. @{move} at pH @{ph}.
          - title: Find which one is now in the wrong form
            text: |
              @{res}.
        takeaway: A change in pH can stop an enzyme by altering one charge in its active site.
      - id: inhibitor-curves
        title: Where an inhibitor binds
        skill: 2
        kind: chain
        variants:
          - {vm: 100, km: 10, key: comp, hi: 'almost the same rate as the enzyme alone'}
          - {vm: 50, km: 1, key: non, hi: 'only half the rate of the enzyme alone'}
        prompt: |
          An enzyme's initial rate is measured with and without a fixed amount of a drug that binds to it reversibly. Note the logarithmic scale. Which claim and evidence are both correct?
        figures:
          - alt: Without the drug, the rate is 50 at 1 mM substrate and levels off at 100. With the drug, it is @{vm / 2} at @{km} mM and levels off at @{vm} by 1000 mM.
            plot: |
              x 0.1..1000 "Substrate (mM)" log
              y 0..100 "Rate (µmol/min)" step=25
              axes legend
              fn 100*x/(1 + x) "No drug"
              fn @{vm}*x/(@{km} + x) "Drug" dashed
        choice:
          pick: key
          options:
            - id: comp
              text: It competes for the active site, since excess substrate overcomes it
              why: Even at 1000 mM the rate with the drug is only half of normal, so substrate does not overcome it.
            - id: non
              text: It acts noncompetitively, since it lowers the maximum rate
              why: The curve with the drug climbs to the same maximum. It just needs more substrate to get there.
            - id: compmax
              text: It competes for the active site, since it lowers the maximum rate
              why: A competitor is crowded out by excess substrate, so competition never lowers the maximum rate.
            - id: nonover
              text: It acts noncompetitively, since excess substrate overcomes it
              why: Substrate cannot displace an inhibitor from a separate site, so that evidence would argue against the claim.
        steps:
          - title: Choose the part of the graph that separates the mechanisms
            text: |
              Both kinds of inhibitor slow the enzyme when substrate is scarce. They differ when substrate is in great excess.
          - title: Compare the curves there
            text: |
              At 1000 mM, the enzyme with the drug reaches @{hi}.
          - title: Infer how the drug acts
            text: |
              @{key == "comp" ? "Substrate can crowd the drug out, as expected if the two compete for the active site." : "No amount of substrate displaces the drug, so it binds at a separate site and inhibits noncompetitively."}
        takeaway: Excess substrate defeats a competitive inhibitor but not a noncompetitive one.
  - id: atp-and-photosynthesis
    title: ATP and Photosynthesis
    cards:
      - title: Paying for an uphill reaction
        text: |
          A reaction can proceed on its own only if its free-energy change $\Delta G$ is negative. Cells drive an uphill reaction by **coupling** it to ATP hydrolysis, and the two changes add. If the reaction needs 10 kJ/mol and ATP supplies 30,
          $$\Delta G = 10 - 30 = -20\ \text{kJ/mol}$$
          The two must be physically linked, usually by moving ATP's phosphate onto a reactant or a protein. ATP that is simply hydrolyzed nearby only warms the solution.
      - title: The light reactions
        text: |
          In the thylakoid membrane, light excites electrons in **photosystem II** (PSII), which replaces them by splitting water and releasing O₂. The electrons pass down a transport chain that moves H⁺ into the thylakoid. Light boosts them again in **photosystem I** (PSI), and they end up in NADPH.

          H⁺ flowing back out through ATP synthase makes ATP.
        figures:
          - alt: Electrons pass from water to photosystem II, along a chain that pumps hydrogen ions, to photosystem I and on to NADPH.
            graph: |
              digraph {
                layout=neato; node [shape=box]
                w [label="H₂O", pos="0,0!"]; a [label="PSII", pos="0,0.8!"]
                c [label="Chain\n(pumps H⁺)", pos="1.4,0.8!"]
                b [label="PSI", pos="2.8,0.8!"]; n [label="NADPH", pos="2.8,0!"]
                w -> a -> c -> b -> n
              }
      - title: The Calvin cycle
        text: |
          In the stroma, the enzyme rubisco attaches CO₂ to a five-carbon acceptor, RuBP. ATP and NADPH from the light reactions then turn the product into sugar and rebuild the acceptor. In any cycle, blocking a step makes its input pile up and its output drain away.

          Plants also respire, day and night, so measured gas exchange is a **net** value. A leaf that releases 9 units of O₂ in the light and uses 2 in the dark is really making $9 + 2 = 11$.
    problems:
      - id: electron-route
        title: From water to sugar
        skill: 4
        kind: recall
        prompt: |
          An electron begins in a water molecule inside a chloroplast and ends in a sugar. Put the events on its path in order.
        order:
          - text: It replaces an electron lost by photosystem II
            why: Photosystem II is the only part of the pathway that can take electrons from water.
          - text: It moves along carriers that pump H⁺
            why: Once excited by light in photosystem II, it has energy to spend on pumping.
          - text: It is excited by light in photosystem I
            why: It leaves the chain with too little energy to reduce NADP⁺, so it needs another boost.
          - text: It helps reduce NADP⁺ to NADPH
            why: NADP⁺ accepts the high-energy electrons from photosystem I.
          - text: It reduces a three-carbon compound
            why: NADPH delivers it to the Calvin cycle in the stroma.
        steps:
          - title: Start where water is split
            text: |
              That happens at photosystem II. The photosystems were numbered in order of discovery, not of use.
          - title: Follow the electron's energy
            text: |
              It is raised by light, spends that energy pumping H⁺ along the chain, and is raised again in photosystem I.
          - title: Carry it off the membrane
            text: |
              NADPH takes it into the stroma and hands it to a three-carbon product of carbon fixation, making sugar.
        takeaway: Photosynthesis lifts electrons from water to NADPH in two light-driven steps.
      - id: atp-per-pump-cycle
        title: How much one ATP can move
        skill: 3
        variants:
          - {ion: Ca²⁺, cost: 19, atp: 52}
          - {ion: Na⁺, cost: 13, atp: 50}
          - {ion: H⁺, cost: 32, atp: 54}
        let:
          n: floor(atp / cost)
        prompt: |
          In a certain cell, ATP hydrolysis has $\Delta G = -@{atp}$ kJ/mol, and moving @{ion} out against its gradient has $\Delta G = +@{cost}$ kJ/mol. A pump couples the two, using one ATP in each cycle. What is the greatest number of ions that it could export in a cycle, and what is the overall $\Delta G$ then?
        choice:
          show: '@{plural(it[1], "ion")}, with $\Delta G = @{it[2] > 0 ? "+" : ""}@{it[2]}$ kJ/mol'
          right: {value: '[n, n * cost - atp]'}
          wrong:
            - value: '[n, atp - n * cost]'
              why: The count is right, but leftover energy is released, which makes the overall change negative.
            - value: '[n + 1, (n + 1) * cost - atp]'
              why: That sum is correct for @{n + 1} ions, but a cycle with a positive overall change cannot run forward.
            - value: '[n + 1, atp - (n + 1) * cost]'
              why: That rounds the count up and subtracts the wrong way around. Moving @{n + 1} ions costs more than one ATP supplies.
        verify: answer[1] == countOf(f(x) = x * cost < atp, 1, 10) and answer[2] + atp == answer[1] * cost
        steps:
          - title: State the condition for the pump to run
            text: |
              Coupled changes add, and the total must be negative. The ions must cost less than the @{atp} kJ/mol that ATP releases.
          - title: See how many ions that pays for
            text: |
              Since $@{atp}/@{cost} \approx @{fix(atp / cost, 1)}$ and only whole ions move, the limit is @{n}.
          - title: Add the two changes
            text: |
              For @{plural(n, "ion")},
              $$@{n} \times @{cost} - @{atp} = @{n * cost - atp}\ \text{kJ/mol}$$
              This is the part of ATP's free energy that is not stored in the gradient.
        takeaway: A coupled process runs only if ATP releases more free energy than the work requires.
      - id: shared-intermediate
        title: Two tubes that use ATP
        skill: 3
        kind: chain
        prompt: |
          Making glutamine from glutamate and ammonia requires 14 kJ/mol, and hydrolyzing ATP releases 31 kJ/mol. Three tubes hold glutamate, ammonia and ATP. Enzyme X moves a phosphate from ATP onto glutamate. Enzyme Y moves a phosphate from ATP onto water.

          | Enzyme | ATP used (µmol) | Glutamine (µmol) |
          |---|---|---|
          | None | 0 | 0 |
          | X | 50 | 49 |
          | Y | 50 | 0 |

          Which statement best explains why glutamine forms only with X?
        choice:
          right: X forms an intermediate whose reaction with ammonia releases energy
          wrong:
            - text: X releases heat from ATP, which pushes the uphill reaction forward
              why: Y releases even more of ATP's energy as heat, and no glutamine forms. Cells cannot use heat to drive reactions.
            - text: X lowers the activation energy until no input of energy is needed
              why: Lowering a barrier does not remove the 14 kJ/mol cost. X still uses one ATP for each glutamine.
            - text: X breaks down more ATP than Y does, which supplies the extra energy
              why: Both tubes used 50 µmol of ATP. What differs is where the phosphate went.
        steps:
          - title: Compare the energy supplied in the two tubes
            text: |
              X and Y each use 50 µmol of ATP, so releasing energy in the same tube is not enough.
          - title: Follow the phosphate
            text: |
              Y gives it to water, and the energy is lost as heat. X puts it on glutamate, which raises glutamate's free energy.
          - title: See how that changes the route
            text: |
              Ammonia can now displace the phosphate in a downhill step. The linked reactions total $14 - 31 = -17$ kJ/mol, so glutamine forms.
        takeaway: ATP drives a reaction by taking part in it, usually through a phosphorylated intermediate.
      - id: daily-oxygen-budget
        title: A day in the life of a pondweed
        skill: 4
        kind: chain
        variants:
          - {net: 9, resp: 3, h: 10}
          - {net: 8, resp: 2, h: 14}
          - {net: 11, resp: 4, h: 8}
        prompt: |
          In a sealed tank, a pondweed adds @{net} mg of O₂ to the water each hour in the light, and removes @{resp} mg each hour in the dark. Assume that it respires at the same rate at all times. How much O₂ do its light reactions produce in a day with @{h} hours of light?
        choice:
          show: '@{it} mg'
          right: {value: (net + resp) * h}
          wrong:
            - value: net * h
              why: That is only the O₂ that reaches the water. The plant's mitochondria use some as it is made.
            - value: (net - resp) * h
              why: That subtracts respiration from a measurement that already has respiration taken out.
            - value: net * h - resp * (24 - h)
              why: That is the tank's net gain over the whole day, after 24 hours of respiration.
        verify: answer - 24 * resp == net * h - resp * (24 - h)
        steps:
          - title: Decide what each measurement shows
            text: |
              In the dark only respiration runs, so it uses @{resp} mg an hour. In the light both processes run, so @{net} mg is photosynthesis minus respiration.
          - title: Recover the rate of photosynthesis
            text: |
              Add back what the mitochondria consumed.
              $$@{net} + @{resp} = @{net + resp}\ \text{mg/h}$$
          - title: Count only the hours when water is split
            text: |
              The light reactions stop in the dark.
              $$@{net + resp} \times @{h} = @{(net + resp) * h}\ \text{mg}$$
        takeaway: Gross photosynthesis is the net rate in the light plus the respiration measured in the dark.
      - id: calvin-intermediates
        title: A sudden change in the Calvin cycle
        skill: 4
        kind: chain
        variants:
          - {dp: 3, dr: -2.7, key: dark, up: PGA, down: RuBP}
          - {dp: -4, dr: 4, key: co2, up: RuBP, down: PGA}
        prompt: |
          In the Calvin cycle, rubisco joins CO₂ to RuBP to make PGA. ATP and NADPH are then used to turn PGA into sugar and new RuBP. Algae are photosynthesizing steadily when one condition is changed at 60 s. Which change would give the results shown?
        figures:
          - alt: PGA and RuBP are steady until 60 seconds. Then @{up} rises and @{down} falls to a low level.
            plot: |
              x 0..120 "Time (s)" step=30
              y 0..10 "Relative amount" step=2
              fn 5 + (@{dp})*(1 - exp(-max(0, x - 60)/14)) "PGA" at=25 above
              fn 3 + (@{dr})*(1 - exp(-max(0, x - 60)/14)) "RuBP" dashed at=25 below
        choice:
          pick: key
          options:
            - id: dark
              text: The light was switched off
              why: Darkness cuts off ATP and NADPH, so PGA would pile up and RuBP would run out.
            - id: co2
              text: The CO₂ supply was cut off
              why: Without CO₂, RuBP could not be used, so it would pile up while PGA ran out.
            - id: enz
              text: '@{key == "dark" ? "Rubisco" : "ATP synthase"} was inhibited'
              why: That would stop the step that uses @{down}, so @{down} would rise instead of falling.
            - id: more
              text: 'The @{key == "dark" ? "light was made brighter" : "CO₂ supply was doubled"}'
              why: That would speed the step that uses @{up}, so @{up} would fall instead of rising.
        steps:
          - title: Find the step that has stalled
            text: |
              @{up} builds up while @{down} drains away. So @{down} is still being turned into @{up}, but @{up} is no longer being turned into @{down}.
          - title: Ask what that step needs
            text: |
              @{key == "dark" ? "Turning PGA into RuBP needs ATP and NADPH. Fixing CO₂ onto RuBP needs neither." : "Turning RuBP into PGA needs CO₂ and rubisco. The return to RuBP needs only ATP and NADPH."}
          - title: Choose the change that removes it
            text: |
              @{key == "dark" ? "ATP and NADPH come from the light reactions, so switching off the light stalls just this step." : "Cutting off CO₂ stalls fixation, while the light keeps supplying the rest of the cycle."}
        takeaway: The compound that piles up in a cycle is the input of the step that has stopped.
      - id: herbicide-site
        title: Finding where a herbicide acts
        skill: 4
        kind: chain
        prompt: |
          In lit thylakoids, electrons flow from water to photosystem II (PSII), along a transport chain, to photosystem I (PSI) and then to NADP⁺. A herbicide stops this flow. Researchers test it with a dye that takes electrons directly from PSII, or with a donor that gives electrons directly to PSI.

          | Added | O₂ made | NADPH made |
          |---|---|---|
          | Nothing | Yes | Yes |
          | Herbicide | No | No |
          | Herbicide, dye | Yes | No |
          | Herbicide, donor | No | Yes |

          Which process does the herbicide block?
        choice:
          right: Electron transfer from PSII to PSI
          wrong:
            - text: The splitting of water at PSII
              why: O₂ returns when the dye takes electrons away, so PSII can still split water.
            - text: Electron transfer from PSI to NADP⁺
              why: NADPH returns when the donor feeds PSI, so this step still works.
            - text: The absorption of light by chlorophyll
              why: Each photosystem works when given a bypass, and neither could without absorbing light.
        steps:
          - title: Use the dye to test the start of the path
            text: |
              With somewhere to send its electrons, PSII splits water again. It had stopped only because electrons were backed up.
          - title: Use the donor to test the end of the path
            text: |
              With a supply of electrons, PSI reduces NADP⁺ again. It had stopped only because none were arriving.
          - title: Locate the block
            text: |
              Both ends work when the middle is bypassed, so the herbicide acts on the chain between the photosystems.
        takeaway: A block in an electron chain stops the steps on both sides of it, and bypasses reveal where it lies.
      - id: cyclic-flow
        title: Thylakoids with one photosystem
        skill: 4
        kind: chain
        prompt: |
          Certain cells of a cyanobacterium have no working photosystem II. In thylakoids isolated from them, electrons excited in photosystem I pass to the H⁺-pumping transport chain, which returns them to photosystem I. The thylakoids are lit in water containing only buffer, ADP, phosphate and NADP⁺. What can they keep producing?
        choice:
          right: ATP, but neither NADPH nor O₂
          wrong:
            - text: ATP and NADPH, but not O₂
              why: Each NADPH would remove electrons from the loop, and without photosystem II none come from water to replace them.
            - text: NADPH, but neither ATP nor O₂
              why: That ties ATP to photosystem II. ATP needs only an H⁺ gradient, which the circling electrons still build.
            - text: ATP and O₂, but not NADPH
              why: O₂ comes from splitting water, which only photosystem II can do.
        steps:
          - title: List what photosystem II normally provides
            text: |
              It splits water, which both releases O₂ and feeds new electrons into the pathway. Both are lost.
          - title: Check whether a gradient can form
            text: |
              Each time an electron passes through the chain, H⁺ is pumped. Light keeps the same electrons circling, so ATP synthase keeps running.
          - title: Check whether electrons can be spared
            text: |
              NADPH carries electrons away for good. With no source to replace them, it cannot be made continuously.
        takeaway: Making ATP needs only moving electrons, but making NADPH needs a steady source of new ones.
  - id: respiration
    title: Respiration and the Proton Gradient
    cards:
      - title: Carbon and electrons part ways
        text: |
          **Glycolysis**, in the cytosol, splits glucose into two pyruvate and gains 2 ATP. In the mitochondrial matrix, **pyruvate oxidation** and the **Krebs cycle** release all of the carbon as CO₂. These stages load electrons onto NAD⁺ and FAD.

          NADH and FADH₂ pass the electrons to the **electron transport chain** in the inner membrane, which hands them to O₂ and makes water. A carrier is **reduced** while it holds electrons and **oxidized** once it passes them on. In all, one glucose uses 6 O₂ and gives 6 CO₂.
      - title: A gradient links the chain to ATP
        text: |
          The chain pumps H⁺ out of the matrix, so the intermembrane space has the lower pH. H⁺ flows back into the matrix through **ATP synthase**, which makes ATP on the matrix side.

          The two are coupled. If H⁺ cannot return, the gradient grows until the chain can no longer pump against it, and O₂ use slows. If H⁺ leaks back by another path, the chain runs fast and the energy becomes heat.
      - title: Fermentation recycles NAD⁺
        text: |
          Glycolysis needs a steady supply of NAD⁺. Without a working chain, cells regain it by dumping NADH's electrons onto pyruvate or its product. Muscle makes lactate and no gas. Yeast makes 2 ethanol and 2 CO₂ from each glucose. Neither step adds any ATP.

          A **respirometer** measures O₂ use by absorbing CO₂ with KOH, so that the gas volume falls. A tube of glass beads shows how much of any change is due to room temperature and pressure alone.
    problems:
      - id: respiration-stages
        title: Four stages by their chemistry
        skill: 5
        kind: recall
        prompt: |
          A researcher follows labeled glucose through a respiring muscle cell. Match each observation to the stage responsible.
        match:
          - left: ATP forms in the cytosol
            right: Glycolysis
            why: It is the only stage that takes place outside the mitochondrion.
          - left: A 3-carbon acid becomes acetyl-CoA
            right: Pyruvate oxidation
            why: Pyruvate loses one carbon as CO₂ as it enters the matrix.
          - left: CO₂ and FADH₂ are both made
            right: Krebs cycle
            why: It releases the remaining carbon and is the only stage that reduces FAD.
          - left: NADH is oxidized to NAD⁺
            right: Electron transport
            why: The other three stages make NADH, and the chain uses it.
        steps:
          - title: Sort the stages by place
            text: |
              Only glycolysis runs in the cytosol, so ATP made there comes from glycolysis.
          - title: Follow the carbon into the matrix
            text: |
              Three-carbon pyruvate is trimmed to acetyl-CoA. The Krebs cycle then releases more CO₂ while loading both NAD⁺ and FAD.
          - title: Follow the electrons
            text: |
              NADH gives its electrons to the transport chain and becomes NAD⁺ again.
        takeaway: The early stages strip electrons from carbon compounds, and the chain cashes those electrons in.
      - id: lactate-enzyme-blocked
        title: Blocking the last step of fermentation
        skill: 5
        prompt: |
          Mature red blood cells have no mitochondria. A drug blocks their enzyme that converts pyruvate to lactate. That reaction makes no ATP, yet the cells' ATP production soon falls sharply. Which statement best explains why?
        choice:
          right: NADH builds up, leaving too little NAD⁺ for glycolysis
          wrong:
            - text: NAD⁺ builds up, leaving too little NADH for glycolysis
              why: That reverses the roles. Glycolysis uses NAD⁺ and makes NADH.
            - text: Lactate is no longer available to fuel the Krebs cycle
              why: The Krebs cycle takes place in mitochondria, which these cells lack.
            - text: O₂ runs short as the cells switch to aerobic respiration
              why: Red blood cells carry plenty of O₂, but without mitochondria they cannot use it.
        steps:
          - title: Identify the cells' source of ATP
            text: |
              With no mitochondria, they rely on glycolysis alone, which reduces NAD⁺ to NADH as it goes.
          - title: Say what making lactate achieves
            text: |
              It moves electrons from NADH to pyruvate and so frees NAD⁺ to be used again.
          - title: Remove that step
            text: |
              The cell's small stock of NAD⁺ becomes trapped as NADH. Glycolysis has no electron acceptor and stalls.
        takeaway: Fermentation matters because it regenerates the NAD⁺ that glycolysis needs.
      - id: respirometer-correction
        title: Oxygen use by germinating seeds
        skill: 5
        variants:
          - {s: 0.70, b: 0.10, m: 5, t: 20}
          - {s: 0.90, b: 0.10, m: 4, t: 30}
          - {s: 0.55, b: 0.05, m: 8, t: 15}
        prompt: |
          One respirometer holds @{m} g of germinating beans and another holds an equal volume of glass beads. Both contain KOH, which absorbs CO₂, and they share a water bath. In @{t} minutes the gas volume falls by @{s} mL with the beans and by @{b} mL with the beads. What is the beans' rate of O₂ use, in mL per gram per hour?
        choice:
          show: '@{fix(it, 2)}'
          right: {value: (s - b) / m * 60 / t}
          wrong:
            - value: s / m * 60 / t
              why: That ignores the beads, which show that @{b} mL of the fall was not caused by respiration.
            - value: (s + b) / m * 60 / t
              why: That adds the beads' change. It is already part of the beans' reading, so it must be taken out.
            - value: (s - b) * 60 / t
              why: That is the hourly rate for all @{m} g of beans, not for each gram.
        verify: near(b + integrate(use(x) = answer * m / 60, 0, t), s)
        steps:
          - title: Remove the change that is not due to life
            text: |
              Beads do not respire, so their change comes from temperature or air pressure, which acted on both tubes.
              $$@{s} - @{b} = @{fix(s - b, 2)}\ \text{mL}$$
          - title: Say which gas that volume measures
            text: |
              The beans release about one CO₂ for each O₂ that they use, but KOH removes the CO₂. So the fall equals the O₂ used.
          - title: Divide by mass and time
            text: |
              An hour is @{60 / t} times as long as the trial.
              $$\frac{@{fix(s - b, 2)}}{@{m}} \times @{60 / t} = @{fix((s - b) / m * 60 / t, 2)}$$
              The unit is mL per gram per hour.
        takeaway: Subtract the nonliving control before turning a respirometer reading into a rate.
      - id: chain-crossover
        title: Carriers after a poison
        skill: 6
        kind: chain
        variants:
          - {red: 'W stays', ox: 'X, Y and Z become', at: W and X, far: Y and Z}
          - {red: 'W, X and Y stay', ox: 'Z becomes', at: Y and Z, far: W and X}
        prompt: |
          In a model of the mitochondrial chain, electrons pass from NADH through carriers W, X, Y and Z, in that order, to O₂. A poison is added to mitochondria that have plenty of NADH and O₂. Afterward, @{red} fully reduced, while @{ox} fully oxidized. Where is the block, and what happens to the pH of the intermembrane space?
        choice:
          right: Between @{at}, and the pH rises
          wrong:
            - text: Between @{at}, and the pH falls
              why: The place is right, but less pumping leaves less H⁺ in that space, and less H⁺ means a higher pH.
            - text: Between @{far}, and the pH rises
              why: '@{far} are in the same state. A block has a reduced carrier before it and an oxidized one after it.'
            - text: Between @{far}, and the pH falls
              why: '@{far} are in the same state, so the block is elsewhere. A stalled chain also pumps less H⁺, not more.'
        steps:
          - title: Picture the two sides of a block
            text: |
              Carriers before it keep receiving electrons and cannot pass them on, so they stay reduced. Carriers after it lose theirs to O₂ and get no more.
          - title: Find where the state changes
            text: |
              The switch from reduced to oxidized comes between @{at}.
          - title: Follow the protons
            text: |
              With no electron flow, no H⁺ is pumped into the intermembrane space. The H⁺ already there drains into the matrix, so the pH of the space rises.
        takeaway: A blocked chain is reduced upstream and oxidized downstream, and its proton gradient runs down.
      - id: artificial-gradient
        title: ATP without electron transport
        skill: 6
        kind: chain
        variants:
          - {face: outward, side: outside, from: inside, key: out}
          - {face: inward, side: inside, from: outside, key: in}
        prompt: |
          Researchers build lipid vesicles whose only protein is mitochondrial ATP synthase. The part that normally faces the matrix points @{face}. ADP and phosphate are present on both sides. Under which condition will the most ATP be made?
        choice:
          pick: key
          options:
            - id: out
              text: pH 5 inside and pH 8 outside, with no O₂
              why: H⁺ would flow outward, away from the enzyme's matrix side. That is the reverse of the flow that makes ATP.
            - id: in
              text: pH 8 inside and pH 5 outside, with no O₂
              why: H⁺ would flow inward, away from the enzyme's matrix side. That is the reverse of the flow that makes ATP.
            - id: acid
              text: pH 5 on both sides, with ample O₂
              why: Plenty of H⁺ is not enough. The energy lies in a difference across the membrane.
            - id: nadh
              text: pH 8 on both sides, with NADH and ample O₂
              why: NADH and O₂ help only by way of an electron transport chain, which these vesicles lack.
        steps:
          - title: Decide what ATP synthase itself needs
            text: |
              It is driven by H⁺ flowing through it. In a cell, NADH and O₂ serve only to build that gradient.
          - title: Find the direction of flow that makes ATP
            text: |
              In a mitochondrion H⁺ flows toward the matrix. Here the matrix side is @{side}, so H⁺ must flow from @{from} to @{side}.
          - title: Translate that into pH
            text: |
              H⁺ moves from high concentration to low, which is from low pH to high. So it must be pH 5 @{from} and pH 8 @{side}.
        takeaway: A proton gradient in the right direction is enough to make ATP, however it was produced.
      - id: yeast-gas-balance
        title: Respiring and fermenting at once
        skill: 5
        kind: chain
        variants:
          - {o: 12, c: 28}
          - {o: 18, c: 36}
          - {o: 24, c: 36}
        let:
          a: o / 6
          f: (c - o) / 2
        prompt: |
          Respiring one glucose uses 6 O₂ and releases 6 CO₂. Fermenting one releases 2 CO₂ and 2 ethanol. A yeast culture that uses glucose only in these ways takes in @{o} mmol of O₂ and gives off @{c} mmol of CO₂. What percentage of the glucose that it used was fermented?
        choice:
          show: '@{fix(it, 0)}%'
          right: {value: 100 * f / (a + f)}
          wrong:
            - value: 100 * (c - o) / c
              why: That is fermentation's share of the CO₂. A fermented glucose gives only a third as much CO₂ as a respired one.
            - value: 100 * a / (a + f)
              why: That is the share of the glucose that was respired.
            - value: 100 * (c / 2) / (c / 2 + a)
              why: That credits all of the CO₂ to fermentation, but respiration made @{o} mmol of it.
        verify: x = answer / 100; near((6 * (1 - x) + 2 * x) / (6 * (1 - x)), c / o)
        steps:
          - title: Use the oxygen to measure respiration
            text: |
              Only respiration takes in O₂. It used $@{o}/6 = @{a}$ mmol of glucose and released @{o} mmol of CO₂.
          - title: Give the remaining gas to fermentation
            text: |
              Each fermented glucose gives 2 CO₂, so the glucose fermented is
              $$\frac{@{c} - @{o}}{2} = @{f}\ \text{mmol}$$
          - title: Compare the two amounts of glucose
            text: |
              Divide the fermented glucose by all that was used.
              $$\frac{@{f}}{@{f} + @{a}} = @{100 * f / (a + f)}\%$$
        takeaway: When yeast on glucose releases more CO₂ than it uses O₂, the excess comes from fermentation.
      - id: oxygen-trace
        title: Two drugs and an oxygen electrode
        skill: 6
        kind: chain
        prompt: |
          Mitochondria are sealed in a chamber with excess pyruvate, ADP and phosphate. Drug X is added at 2 minutes, and ATP synthesis stops. Drug Y is added at 5 minutes, and ATP synthesis does not resume. Which actions of the drugs best explain the graph?
        figures:
          - alt: Oxygen falls from 100 to 76 percent in the first 2 minutes. After X it stays almost level until 5 minutes. After Y it falls more steeply than at the start, to 10 percent at 8 minutes.
            plot: |
              x 0..8 "Time (min)" step=1
              y 0..100 "O₂ remaining (%)" step=20
              line 0,100 2,76 5,71 8,10
              point 2,76 "X" above-right
              point 5,71 "Y" above-right
        choice:
          right: X blocks ATP synthase, and Y lets H⁺ leak into the matrix
          wrong:
            - text: X blocks electron transport, and Y lets H⁺ leak into the matrix
              why: If X had blocked the chain itself, removing the gradient could not have restarted O₂ use.
            - text: X lets H⁺ leak into the matrix, and Y blocks electron transport
              why: That reads a level line as fast O₂ use. The graph shows O₂ remaining, so level means almost none is used.
            - text: X blocks ATP synthase, and Y blocks electron transport
              why: Blocking the chain would stop O₂ use completely, but after Y it is faster than ever.
        steps:
          - title: Read the slopes as rates of electron transport
            text: |
              O₂ is used only as the chain runs. The chain nearly stops after X, and after Y it runs faster than at the start.
          - title: Use the recovery to interpret X
            text: |
              The chain can still run with X present, so X did not damage it. X must close ATP synthase, so that the H⁺ gradient grows too steep to pump against.
          - title: Explain oxygen use without ATP
            text: |
              Y relieves that gradient without making ATP. It must give H⁺ another way back into the matrix, and the energy is released as heat.
        takeaway: A proton leak restores oxygen use when ATP synthase is blocked, but not when the chain itself is.
