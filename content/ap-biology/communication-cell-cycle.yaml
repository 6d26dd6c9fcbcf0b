skills:
  - Classify signaling as direct contact, local or long distance
  - Trace the steps from a receptor to a cell's response
  - Predict how a mutation or drug changes a signaling pathway
  - Tell positive from negative feedback in an unfamiliar system
  - Identify stages of the cell cycle from DNA content or cell counts
  - Predict what follows from faulty checkpoints, cyclins or apoptosis
lessons:
  - id: signals-and-receptors
    title: Signals and Receptors
    cards:
      - title: How far a signal travels
        text: |
          In **direct contact**, a protein on one cell binds a receptor on the next, or small molecules pass through channels that join the two cytoplasms (gap junctions in animals, plasmodesmata in plants).

          A **local** signal is secreted and diffuses to nearby cells. Neurotransmitters are local, and so are the signals by which bacteria sense their own numbers (**quorum sensing**).

          A **hormone** travels a long distance, usually in the blood. It reaches almost every cell, but only those with its receptor respond.
      - title: Reception, transduction, response
        text: |
          A polar **ligand** binds a receptor on the cell surface and changes its shape. In one common pathway, the receptor makes a **G protein** take up GTP. The G protein turns on an enzyme that makes **cAMP**, a second messenger, which activates **kinases**. Kinases add phosphate to other proteins to switch them on or off.

          A nonpolar ligand, such as a steroid, crosses the membrane and binds a receptor inside. That complex usually changes transcription, so the response takes longer.
        figures:
          - alt: A ligand acts on a receptor, which acts on relay molecules, which either change enzyme activity or change gene expression.
            graph: |
              digraph {
                node [shape=box]; ranksep=0.22
                {rank=same; Ligand -> Receptor}
                Receptor -> "Relay molecules"
                "Relay molecules" -> "Enzyme\nactivity"; "Relay molecules" -> "Gene\nexpression"
              }
      - title: Cascades amplify
        text: |
          An active enzyme acts on many molecules, so each enzyme step multiplies the signal. If one receptor activates 5 kinases and each of those activates 40 enzymes, one ligand has switched on $5 \times 40 = 200$ enzymes.

          A step in which one molecule simply binds another does not amplify. And because cells differ in their relay proteins and targets, the same ligand can cause different responses in different tissues.
    problems:
      - id: four-signals
        title: Sorting four signals
        skill: 1
        prompt: |
          Match each observation to the way in which the cells communicate.
        match:
          - left: A gut peptide alters brain cells minutes later
            right: Hormone in the blood
            why: Only the circulation can carry a molecule so far in minutes.
          - left: A secreted protein acts only within 0.1 mm
            right: Local diffusion
            why: A diffusing signal thins out quickly with distance from its source.
          - left: Ions pass between cytosols of heart cells
            right: Gap junctions
            why: These channels join the insides of neighboring animal cells.
          - left: A T cell reads an antigen held by another cell
            right: Surface proteins in contact
            why: Both the antigen and its receptor are fixed in membranes, so the cells must touch.
        steps:
          - title: Ask whether the signal is ever released
            text: |
              The gut peptide and the secreted protein are released. The heart's ions and the displayed antigen are not, so those cells must touch.
          - title: Separate the released signals by distance
            text: |
              Gut to brain needs the bloodstream. A tenth of a millimeter is within reach of diffusion.
          - title: Separate the two kinds of contact
            text: |
              Ions moving from cytosol to cytosol need gap junctions. The T cell's receptor binds a molecule on the outside of the other cell.
        takeaway: Classify a signal by whether it is released and by how far it must go.
      - id: odor-pathway
        title: From a scent to a nerve signal
        skill: 2
        prompt: |
          A smell receptor is a G protein-coupled receptor. Its pathway uses adenylyl cyclase, the enzyme that makes cAMP, and ends with positive ions entering the neuron. Put the events in order.
        order:
          - text: The receptor binds an odorant and changes shape
            why: The change of shape carries the news across the membrane.
          - text: A G protein exchanges its GDP for GTP
            why: Only the reshaped receptor can trigger this exchange.
          - text: Adenylyl cyclase becomes active
            why: It is switched on by the G protein that now holds GTP.
          - text: The concentration of cAMP rises
            why: The active enzyme makes cAMP from ATP.
          - text: Ion channels in the membrane open
            why: They open when the second messenger binds them.
        steps:
          - title: Begin with reception
            text: |
              The odorant stays outside the cell. All that it does is change the shape of its receptor.
          - title: Link each relay to its activator
            text: |
              The receptor loads the G protein with GTP, the G protein activates adenylyl cyclase, and the cyclase makes cAMP.
          - title: End with the response
            text: |
              cAMP diffuses to the channels and opens them, and the entering ions start a nerve signal.
        takeaway: In transduction, each molecule is switched on by the one just before it.
      - id: cascade-gain
        title: The gain of a cascade
        skill: 2
        variants:
          - {g: 20, c: 100, k: 30}
          - {g: 10, c: 200, k: 50}
          - {g: 15, c: 80, k: 40}
        prompt: |
          In a model of a liver cell, one hormone-bound receptor activates @{g} G proteins. Each G protein activates one adenylyl cyclase, which makes @{c} cAMP. It takes four cAMP to activate one kinase complex, and each complex phosphorylates @{k} target enzymes. How many target enzymes does one hormone molecule activate?
        number:
          answer: g * c / 4 * k
          slips:
            - value: g * c * k
              why: That lets every cAMP activate a kinase complex, but each complex needs four.
            - value: g * c * 4 * k
              why: That has each cAMP activate four complexes. It is four cAMP for one complex.
        verify: answer / k * 4 == sumOf(f(x) = c, 1, g)
        steps:
          - title: Count the second messengers
            text: |
              The @{g} G proteins turn on @{g} cyclases, which make $@{g} \times @{c} = @{g * c}$ cAMP.
          - title: Count the kinase complexes
            text: |
              This is a binding step, and it uses cAMP four at a time: $@{g * c}/4 = @{g * c / 4}$ complexes.
          - title: Count the targets
            text: |
              A kinase is an enzyme, so each one acts again and again.
              $$@{g * c / 4} \times @{k} = @{commas(g * c / 4 * k)}$$
        takeaway: The enzyme steps of a pathway multiply together, so a few ligands can cause a large response.
      - id: filter-between-cells
        title: Cells on two sides of a filter
        skill: 1
        kind: chain
        variants:
          - {fil: 'No', fixd: 'Yes', gap: 'Yes', key: surf, last: 'Preserved senders cannot secrete or pass anything from their cytosol, yet they work. The signal must be a molecule on their surface.'}
          - {fil: 'Yes', fixd: 'No', gap: 'Yes', key: sec, last: 'Preserved senders keep their surface proteins but cannot secrete, and they fail. That fits a secreted molecule.'}
          - {fil: 'No', fixd: 'No', gap: 'No', key: gap, last: 'Preserved senders keep their surface proteins and still fail, so touching is not enough. The signal passes from one living cytosol to the other.'}
        prompt: |
          Sender cells from an embryo make target cells become neurons when the two are mixed in a dish. Researchers vary the setup. The filter passes proteins but keeps cells from touching. Preserved cells are dead but keep their surface proteins intact.

          | Setup | Neurons form |
          |---|---|
          | Separated by a filter | @{fil} |
          | Mixed, gap junctions blocked | @{gap} |
          | Mixed, senders preserved | @{fixd} |
          | Targets alone | No |

          What is the signal most likely to be?
        choice:
          pick: key
          options:
            - id: surf
              text: A protein fixed in the senders' membrane
              why: Preserved senders still display their surface proteins, and they have no effect.
            - id: sec
              text: A molecule secreted by the senders
              why: A secreted molecule would diffuse through the filter, but no neurons form across it.
            - id: gap
              text: A small molecule passed between cytosols
              why: That route needs gap junctions, and neurons still form when those are blocked.
            - id: self
              text: A molecule that targets release on their own
              why: Then the targets would become neurons when grown alone, and they do not.
        steps:
          - title: Ask whether the cells must touch
            text: |
              Across the filter, neurons @{fil == "Yes" ? "still form, so the signal can diffuse through the medium" : "do not form, so the signal needs direct contact"}.
          - title: Ask whether their cytosols must be joined
            text: |
              With gap junctions blocked, the signal @{gap == "Yes" ? "still works, so it does not use them" : "fails, so it depends on them"}.
          - title: Check with the preserved senders
            text: |
              @{last}
        takeaway: Block one route at a time to find how a signal travels.
      - id: receptor-location
        title: Where a hormone is detected
        skill: 2
        kind: chain
        variants:
          - {bead: 96, inj: 3, act: 98, key: sk}
          - {bead: 2, inj: 97, act: 4, key: ig}
          - {bead: 95, inj: 2, act: 5, key: sg}
        prompt: |
          A new hormone raises an enzyme's activity in cultured cells. Researchers deliver it in several ways. The beads are too large to enter cells.

          | Hormone treatment | Response (%) |
          |---|---|
          | In the medium | 100 |
          | Bound to beads | @{bead} |
          | Injected into cells | @{inj} |
          | In the medium, transcription blocked | @{act} |

          Which model of the pathway do the data support?
        choice:
          pick: key
          options:
            - id: sk
              text: A surface receptor activates existing proteins
              why: Activating existing proteins needs no new mRNA, but blocking transcription removes this response.
            - id: sg
              text: A surface receptor leads to gene expression
              why: '@{key == "sk" ? "The response is full without transcription, so it does not depend on gene expression." : "Hormone on beads can reach any surface receptor, and it has almost no effect."}'
            - id: ik
              text: An internal receptor activates existing proteins
              why: '@{key == "ig" ? "The receptor is inside, but the response fails without transcription, so new gene products are needed." : "Hormone injected into the cell would reach an internal receptor, and it has almost no effect."}'
            - id: ig
              text: An internal receptor leads to gene expression
              why: That is how steroids work, but this hormone acts from beads that cannot enter the cell.
        steps:
          - title: Compare hormone kept outside with hormone put inside
            text: |
              Beads give @{bead}% and injection gives @{inj}%. The receptor's binding site must be @{bead > 50 ? "on the outer surface" : "inside the cell"}.
          - title: See whether new mRNA is needed
            text: |
              With transcription blocked the response is @{act}%, so the pathway @{act > 50 ? "uses proteins that the cell already has" : "works by switching on a gene"}.
          - title: Join reception to response
            text: |
              @{key == "sk" ? "A surface receptor relays the signal to enzyme that is already present, for example by having it phosphorylated." : key == "ig" ? "The hormone crosses the membrane, as a steroid does, and its receptor then regulates transcription." : "The hormone never needs to enter. A relay from its surface receptor carries the signal to the nucleus."}
        takeaway: Where a receptor lies and what its pathway changes are separate questions, and each needs its own test.
      - id: quorum-medium
        title: Bacteria that glow in crowds
        skill: 1
        kind: chain
        prompt: |
          A marine bacterium glows only at high density. Researchers place a sparse culture in fresh medium, in cell-free medium from a dense culture ("used"), or in used medium with its nutrients restored. The graph shows light per cell (mean ± 2 SE). What triggers the glow?
        figures:
          - alt: Light per cell is 4 ± 2 in fresh medium, 82 ± 9 in used medium and 88 ± 9 in used medium with nutrients restored.
            plot: |
              categories "Fresh" "Used" "Restored" title="Medium"
              y 0..100 "Light per cell" step=20
              bars 4 82 88 error=2,9,9
        choice:
          right: A released molecule that builds up around the cells
          wrong:
            - text: Frequent contact between the surfaces of the cells
              why: The cells are equally sparse in all three treatments, and they glow in two of them.
            - text: A shortage of food caused by the crowding of the cells
              why: Restoring the nutrients does not reduce the glow. Those two error bars overlap.
            - text: A rich supply of nutrients in the medium around the cells
              why: Fresh medium is rich and gives almost no light, and the small rise with restored nutrients is not significant.
        steps:
          - title: Ask whether crowding itself is needed
            text: |
              Sparse cells glow in used medium, with no crowd present. The dense culture must have changed the liquid.
          - title: List the ways in which it could have changed
            text: |
              The earlier cells removed nutrients, and they may also have added something.
          - title: Use the restored medium to choose
            text: |
              Putting the nutrients back makes no significant difference, so hunger is not the cue. The cells respond to a secreted signal whose concentration reflects their density.
        takeaway: If cell-free medium transfers a response, the signal is a secreted molecule.
      - id: shared-circulation
        title: Two strains that overeat
        skill: 1
        kind: chain
        prompt: |
          Fat cells release a hormone that acts on the brain to reduce appetite. Mouse strains P and Q each have one defect in this system and overeat. Mice are given daily injections of blood plasma.

          | Plasma from | Given to | Food eaten |
          |---|---|---|
          | Normal | P | Falls |
          | Normal | Q | Unchanged |
          | Q | Normal | Falls sharply |

          What should happen when P and Q are given each other's plasma?
        choice:
          right: P eats less, and Q is unchanged
          wrong:
            - text: Q eats less, and P is unchanged
              why: That swaps the defects. Q ignores even normal plasma, so Q is the strain that cannot respond.
            - text: Both P and Q eat less
              why: Plasma can supply a missing hormone, but it cannot give Q's brain cells a working receptor pathway.
            - text: Both P and Q are unchanged
              why: That assumes that neither mutant makes the hormone. Q's plasma cuts a normal mouse's appetite, so it has plenty.
        steps:
          - title: Diagnose strain P
            text: |
              Normal plasma reduces its eating, so its brain can respond. P must fail to make the hormone.
          - title: Diagnose strain Q
            text: |
              Its plasma is rich in hormone, yet neither that nor normal plasma affects it. Q's target cells cannot respond.
          - title: Make the exchange
            text: |
              P receives a large dose of hormone and has the receptor for it, so it eats less. Q receives none, and could not respond anyway.
        takeaway: Blood can replace a missing hormone, but not a missing receptor.
  - id: pathways-and-feedback
    title: Altered Pathways and Feedback
    cards:
      - title: Changes travel downstream
        text: |
          In a pathway diagram, an arrow means "activates" and a line ending in a bar means "inhibits". A broken or permanently active protein affects what comes **after** it, and no longer listens to what comes before.

          Two inhibitions in a row make an activation. Here the signal turns A on, A turns B off, and the response is released. Losing A keeps the response off. Losing B turns it on even with no signal.
        figures:
          - alt: A signal activates A. A inhibits B. B inhibits the response.
            graph: |
              digraph {
                rankdir=LR; ranksep=0.35; node [shape=plaintext, width=0.3]; edge [arrowsize=1.1]
                Signal -> A; A -> B [arrowhead=tee]; B -> Response [arrowhead=tee]
              }
      - title: Every signal needs an off switch
        text: |
          A G protein switches itself off by hydrolyzing its GTP to GDP. The enzyme **phosphodiesterase** destroys cAMP. **Phosphatases** remove the phosphates that kinases added.

          Blocking an on switch makes a response weaker. Blocking an off switch makes it stronger and longer. For example, a drug that inhibits a phosphatase leaves the kinase's targets phosphorylated well after the ligand has gone.
      - title: Two kinds of loop
        text: |
          In **negative feedback**, the result of a process opposes the change that started it, so the system returns toward a set point. Rising blood glucose triggers insulin, which lowers blood glucose. If the final product of such a loop is missing, the signals that call for it climb.

          In **positive feedback**, the result strengthens its own cause, so the change speeds up until some end point. In labor, contractions trigger oxytocin, which causes stronger contractions.

          To classify a loop, imagine raising one part and follow the effects all the way back to it.
    problems:
      - id: classify-a-loop
        title: Following a loop around
        skill: 4
        variants:
          - {e1: normal, e2: tee, e3: tee, w1: activates, w2: inhibits, w3: inhibits, y: rises, z: falls, x: rises further, key: fp}
          - {e1: normal, e2: normal, e3: tee, w1: activates, w2: activates, w3: inhibits, y: rises, z: rises, x: is pushed back down, key: rn}
          - {e1: tee, e2: normal, e3: normal, w1: inhibits, w2: activates, w3: activates, y: falls, z: falls, x: is pushed back down, key: fn}
          - {e1: tee, e2: tee, e3: normal, w1: inhibits, w2: inhibits, w3: activates, y: falls, z: rises, x: rises further, key: rp}
        prompt: |
          Three partly active proteins in a fungus regulate one another as shown. Arrows mean activation and bars mean inhibition. A stimulus raises the activity of X. What happens to Z, and what kind of feedback acts on X?
        figures:
          - alt: X @{w1} Y, Y @{w2} Z, and Z @{w3} X.
            graph: |
              digraph {
                layout=neato; node [shape=plaintext]
                X [pos="0.7,1!"]; Y [pos="1.4,0!"]; Z [pos="0,0!"]
                X -> Y [arrowhead=@{e1}, arrowsize=1.2]; Y -> Z [arrowhead=@{e2}, arrowsize=1.2]; Z -> X [arrowhead=@{e3}, arrowsize=1.2]
              }
        choice:
          pick: key
          options:
            - id: rp
              text: Z's activity rises, and the feedback is positive
              why: '@{z == "falls" ? "There is just one inhibition on the way from X to Z, so Z moves opposite to X." : "Z does rise, but feedback is named for its effect on X, and Z inhibits X."}'
            - id: rn
              text: Z's activity rises, and the feedback is negative
              why: '@{z == "falls" ? "There is just one inhibition on the way from X to Z, so Z cannot rise along with X." : "Inhibitory links do not make a loop negative when there are two of them, since they cancel."}'
            - id: fp
              text: Z's activity falls, and the feedback is positive
              why: '@{z == "rises" ? "The two links from X to Z are of the same kind, so Z moves the same way as X." : "Z activates X, but Z has fallen, so X gets less activation than before."}'
            - id: fn
              text: Z's activity falls, and the feedback is negative
              why: '@{z == "rises" ? "The two links from X to Z are of the same kind, so Z rises along with X." : "Z does fall, but Z is an inhibitor of X, so its fall lets X rise further."}'
        steps:
          - title: Pass the change to the next protein
            text: |
              X @{w1} Y, so when X rises, Y's activity @{y}.
          - title: Pass it on again
            text: |
              Y @{w2} Z, so when Y @{y}, Z's activity @{z}.
          - title: Close the loop
            text: |
              Z @{w3} X, so when Z @{z}, X @{x}. The loop @{x == "rises further" ? "strengthens the original change, which is positive" : "opposes the original change, which is negative"} feedback.
        takeaway: A loop with an odd number of inhibitions is negative feedback, and one with an even number is positive.
      - id: self-activating-enzyme
        title: An activation that gathers speed
        skill: 4
        prompt: |
          A digestive enzyme is made as an inactive precursor. The graph shows active enzyme appearing in a tube of almost pure precursor. A student proposes that positive feedback is at work. If so, what should happen when a little active enzyme is added at time zero?
        figures:
          - alt: An S-shaped curve. Active enzyme stays near zero for 15 minutes, rises steeply around 30 minutes and levels off at 100 percent by 50 minutes.
            plot: |
              x 0..60 "Time (min)" step=10
              y 0..100 "Precursor activated (%)" step=25
              axes height=140
              fn 100/(1 + exp(-(x - 30)/4.5))
        choice:
          right: The steep rise comes sooner and ends at the same level
          wrong:
            - text: The steep rise comes later and ends at the same level
              why: A delay would mean that the product opposes its own formation, which is negative feedback.
            - text: The steep rise comes sooner and ends at a lower level
              why: That treats the plateau as a set point. The curve levels off only because all the precursor has been used.
            - text: The steep rise comes at the same time and is just as steep
              why: That would show that active enzyme has no effect on activation, and so that there is no feedback.
        steps:
          - title: State the proposed loop
            text: |
              Positive feedback would mean that active enzyme converts precursor into more active enzyme.
          - title: Use it to explain the curve
            text: |
              At the start there is little active enzyme, so conversion is slow. Each new molecule speeds it up, until the precursor runs out.
          - title: Give the loop a head start
            text: |
              Added enzyme skips the slow beginning, so the rise comes sooner. It still ends when 100% of the precursor is activated.
        takeaway: In positive feedback, supplying a little of the product speeds up the making of more.
      - id: lingering-camp
        title: A second messenger that lingers
        skill: 3
        kind: chain
        prompt: |
          A hormone acts through a receptor, a G protein and adenylyl cyclase, which makes cAMP. Cells receive the hormone from minute 1 to minute 3, with or without a drug. In both groups, the G proteins are all back in their GDP-bound form by minute 4. What does the drug most likely do?
        figures:
          - alt: Without the drug, cAMP rises from 1 to 6 units by minute 3 and is back to 1 by minute 6. With the drug, it starts at 1, rises to 9 and then declines only very slowly.
            plot: |
              x 0..10 "Time (min)" step=1
              y 0..12 "cAMP (relative)" step=2
              curve 0,1 1,1 2,4.8 3,6 4,3 6,1 10,1 "No drug" at=8 above
              curve 0,1 1,1 2,5.6 3,8.7 4,9 7,8.7 10,8.3 "Drug" dashed at=8 above
        choice:
          right: It inhibits the enzyme that breaks down cAMP
          wrong:
            - text: It stops the G protein from hydrolyzing GTP
              why: That would also prolong the signal, but the G proteins have returned to their GDP-bound form.
            - text: It locks the hormone onto its active receptor
              why: An active receptor would keep loading G proteins with GTP, and none hold GTP after minute 4.
            - text: It blocks the active site of adenylyl cyclase
              why: That would prevent cAMP from rising at all. With the drug it rises higher.
        steps:
          - title: Describe what the drug changes
            text: |
              cAMP still rises when the hormone arrives, but it hardly falls afterward. Either it is still being made or it is not being destroyed.
          - title: Check the upstream switches
            text: |
              A G protein that holds GDP is off. So by minute 4 the receptor and G protein have stopped driving the cyclase, with or without the drug.
          - title: Find the off switch that is left
            text: |
              The cAMP already made must be failing to disappear. The drug inhibits phosphodiesterase, which normally breaks it down.
        takeaway: A messenger's level depends on its removal as much as on its production.
      - id: tumor-drug-choice
        title: Which drugs can stop a tumor
        skill: 3
        kind: chain
        variants:
          - {mut: Ras, key: two, below: 'Raf and MEK', above: 'The receptor lies', res: 'The Raf and MEK inhibitors each cut the path from Ras to division'}
          - {mut: ERK, key: none, below: 'none of the three drug targets', above: 'The receptor, Raf and MEK all lie', res: 'None of the drugs comes between ERK and division'}
        prompt: |
          In the pathway shown, each protein activates the next. A tumor's only defect is a form of @{mut} that is active without any input. Three drugs are tested separately: a receptor blocker, a Raf inhibitor and a MEK inhibitor. According to the model, which should stop the tumor's signal to divide?
        figures:
          - alt: A growth factor receptor activates Ras, which activates Raf, then MEK, then ERK, which leads to cell division.
            graph: |
              digraph {
                layout=neato; node [shape=box]
                Receptor [pos="0,0.8!"]; Ras [pos="1.3,0.8!"]; Raf [pos="2.5,0.8!"]
                MEK [pos="2.5,0!"]; ERK [pos="1.3,0!"]; Division [pos="0,0!"]
                Receptor -> Ras -> Raf -> MEK -> ERK -> Division
              }
        choice:
          pick: key
          options:
            - id: two
              text: Only the Raf and MEK inhibitors
              why: Raf and MEK come before ERK, and this ERK no longer needs them.
            - id: none
              text: None of the three drugs
              why: No drug targets Ras itself, but its signal must still pass through Raf and MEK.
            - id: rec
              text: Only the receptor blocker
              why: Blocking the start works in a normal cell, but the mutant @{mut} needs no signal from the receptor.
            - id: all
              text: Each of the three drugs
              why: That is true of a normal cell. Here a drug that acts before @{mut} cannot turn it off.
        steps:
          - title: Find where the faulty signal begins
            text: |
              It begins at @{mut}, which stays on whatever happens earlier in the pathway.
          - title: Rule out targets that come before that point
            text: |
              @{above} upstream of @{mut}, so blocking there removes an input that the tumor does not use.
          - title: Look for targets that come after it
            text: |
              On its way to the response, the signal passes through @{below}. @{res}.
        takeaway: A drug can silence an always-active protein only by acting on it or downstream of it.
      - id: thyroid-axis
        title: Locating a fault from hormone levels
        skill: 4
        kind: chain
        variants:
          - {trh: High, tsh: High, t4: Low, key: thy, last: 'Both glands are calling for more thyroxine, as they should. The thyroid is not answering.'}
          - {trh: High, tsh: Low, t4: Low, key: pit, last: 'TRH has risen as it should, but TSH has not. The pituitary is failing, and the thyroid is quiet only for lack of TSH.'}
          - {trh: Low, tsh: Low, t4: High, key: over, last: 'Both upstream hormones have fallen as they should. The thyroid is secreting without being told to.'}
          - {trh: Low, tsh: High, t4: High, key: tumor, last: 'TRH has fallen as it should, but TSH has not. The pituitary is ignoring its controls and driving the thyroid.'}
        prompt: |
          TRH from the hypothalamus makes the pituitary release TSH, which makes the thyroid release thyroxine. Thyroxine inhibits the release of both TRH and TSH. A mouse with one faulty gland has these levels, compared with normal mice.

          | TRH | TSH | Thyroxine |
          |---|---|---|
          | @{trh} | @{tsh} | @{t4} |

          What is the most likely fault?
        choice:
          pick: key
          options:
            - id: thy
              text: The thyroid cannot respond to TSH
              why: That would give low thyroxine, and with the feedback lifted, high TRH and high TSH.
            - id: pit
              text: The pituitary cannot make TSH
              why: That would give low TSH and low thyroxine, with high TRH.
            - id: over
              text: The thyroid secretes without any TSH
              why: That would give high thyroxine, which would push both TRH and TSH down.
            - id: tumor
              text: The pituitary secretes TSH unchecked
              why: That would give high TSH and high thyroxine, with low TRH.
        steps:
          - title: Start from the final hormone
            text: |
              Thyroxine is @{t4 == "Low" ? "low, so it inhibits the hypothalamus and pituitary less" : "high, so it inhibits the hypothalamus and pituitary more"} than usual.
          - title: Predict what healthy glands would do
            text: |
              Negative feedback should make both TRH and TSH @{t4 == "Low" ? "high" : "low"}.
          - title: Find the gland that is out of step
            text: |
              @{last}
        takeaway: In a feedback chain, the faulty gland is the one whose output does not fit the signals that it receives.
      - id: double-negative-pathway
        title: Two mutations in a ripening pathway
        skill: 3
        kind: chain
        variants:
          - {m1: a receptor that cannot bind ethylene, m2: no kinase K, key: always, a: 'A receptor that cannot bind ethylene is never switched off. Alone, that would keep K active and prevent the response.', b: 'With no K, nothing inhibits E, whatever the receptor does. E turns the genes on with or without ethylene.'}
          - {m1: no receptor, m2: no protein E, key: never, a: 'With no receptor, K is never activated. Alone, that would free E and keep the response on.', b: 'But there is no E to be freed, and only E can turn the genes on. They stay off with or without ethylene.'}
        prompt: |
          The model shows how the plant hormone ethylene controls ripening genes. Arrows mean activation and bars mean inhibition. The receptor and protein E are active unless inhibited. A plant has @{m1} and also has @{m2}. When are its ripening genes expressed?
        figures:
          - alt: Ethylene inhibits the receptor. The receptor activates kinase K. Kinase K inhibits protein E. Protein E activates the ripening genes.
            graph: |
              digraph {
                layout=neato; node [shape=plaintext]; edge [arrowsize=1.1]
                a [label="Ethylene", pos="0,0.8!"]; r [label="Receptor", pos="1.35,0.8!"]; k [label="Kinase K", pos="2.7,0.8!"]
                p [label="Protein E", pos="2.7,0!"]; g [label="Ripening genes", pos="1,0!"]
                a -> r [arrowhead=tee]; r -> k; k -> p [arrowhead=tee]; p -> g
              }
        choice:
          pick: key
          options:
            - id: always
              text: Both with and without ethylene
              why: That is the effect of losing the receptor alone. The genes still need protein E.
            - id: never
              text: Neither with nor without ethylene
              why: That is the effect of the faulty receptor alone. It can hold the genes off only by way of K.
            - id: normal
              text: Only when ethylene is present
              why: Two opposite mutations do not restore control. The chain from ethylene to the genes is broken.
            - id: flip
              text: Only when ethylene is absent
              why: This plant cannot detect ethylene at all, so the hormone cannot make a difference in either direction.
        steps:
          - title: Trace the normal pathway
            text: |
              Without ethylene, the receptor keeps K active and K holds E off. Ethylene silences the receptor, so K stops and E turns the genes on.
          - title: Apply the upstream mutation
            text: |
              @{a}
          - title: Apply the downstream mutation
            text: |
              @{b}
        takeaway: In a chain of switches, the mutation nearest the response decides the outcome.
      - id: transient-kinase
        title: Why a response fades
        skill: 4
        kind: chain
        prompt: |
          A growth factor activates kinase M by causing it to be phosphorylated, and active M turns on several genes. Cells are kept in a constant, high level of the growth factor from time zero, with or without a drug that blocks translation. Which hypothesis best explains both curves?
        figures:
          - alt: In both groups active M rises to about 90 percent in 15 minutes. Without the drug it then falls to 20 percent by 90 minutes. With translation blocked it stays near 90 percent.
            plot: |
              x 0..120 "Time (min)" step=30
              y 0..120 "Active M (%)" ticks=0,25,50,75,100
              curve 0,3 7,62 15,88 30,78 55,40 90,20 120,18 "No drug" at=95 above
              curve 0,3 7,62 15,88 30,92 120,90 "Translation blocked" dashed at=75 above
        choice:
          right: M turns on a gene for a phosphatase that acts on M
          wrong:
            - text: M turns on a gene for a kinase that activates more M
              why: That is positive feedback. Blocking translation would then lower M's activity, not keep it high.
            - text: M activates a stored phosphatase that then acts on M
              why: That is negative feedback, but a stored protein needs no translation, so the drug would not prevent the fall.
            - text: The growth factor acts by causing new M to be made
              why: Active M rises just as fast with translation blocked, so the M was already in the cell.
        steps:
          - title: Interpret the fall in untreated cells
            text: |
              The growth factor is still present, yet M shuts down after a delay. Something that follows M's activation is opposing it, which suggests negative feedback.
          - title: Use the drug to learn what the fall needs
            text: |
              With no translation, M switches on normally but never switches off. The off switch must be a newly made protein.
          - title: Choose a protein that would do the job
            text: |
              M is active while phosphorylated, so a phosphatase made from one of M's target genes would close the loop.
        takeaway: A pathway that induces its own inhibitor gives a brief response to a lasting signal.
  - id: cell-cycle
    title: The Cell Cycle and Its Controls
    cards:
      - title: DNA through the cycle
        text: |
          A cell grows in **G₁**, copies its DNA in **S**, prepares in **G₂** and divides in **M**. Cells that have stopped dividing rest in G₀, with the G₁ amount of DNA.

          S phase doubles the DNA but not the number of chromosomes: each now has two **sister chromatids**. Chromosomes condense in prophase and line up in metaphase. In anaphase the sisters part, and each then counts as a chromosome. Nuclei re-form in telophase, and cytokinesis splits the cell.
        figures:
          - alt: DNA per cell is 1 unit in G1, rises to 2 during S, stays at 2 through G2 and M, and drops to 1 when the cell divides.
            plot: |
              x 0..12 "Time" bare
              y 0..3 "DNA per cell" step=1
              axes height=120
              line 0,1 4,1 7,2 10.5,2 10.5,1 12,1
              text 2,1.35 "G₁"
              text 5.2,1.85 "S"
              text 8,2.35 "G₂"
              text 9.9,2.35 "M"
      - title: Counts reveal durations
        text: |
          In a tissue whose cells divide out of step with one another, the share of cells in a stage is roughly the share of the cycle that the stage takes.

          If 30 of 200 cells are in S phase and the cycle lasts 40 hours, S phase takes about
          $$\frac{30}{200} \times 40 = 6\ \text{h}$$
          A drug that blocks one stage makes cells pile up there, while the other stages empty.
      - title: Engines and brakes
        text: |
          **Cyclin-dependent kinases** (CDKs) are always present, but work only when bound to a **cyclin**. Making a cyclin starts a stage, and destroying it lets the cell leave that stage.

          **Checkpoints** hold the cycle in G₁ or G₂ if DNA is damaged, and in metaphase until every chromosome is attached to the spindle. The protein p53 stops damaged cells so that they can repair. If repair fails, it triggers **apoptosis**, an orderly death carried out by enzymes called caspases. Cancer follows from engines stuck on or brakes lost.
    problems:
      - id: root-tip-counts
        title: Timing a stage from a root tip
        skill: 5
        variants:
          - {I: 420, P: 44, M: 18, A: 6, T: 12, h: 20}
          - {I: 340, P: 32, M: 12, A: 6, T: 10, h: 15}
          - {I: 510, P: 50, M: 20, A: 8, T: 12, h: 24}
        let:
          N: I + P + M + A + T
        prompt: |
          A student classifies the cells in the growing zone of a root tip, where the cell cycle lasts @{h} hours.

          | Chromosomes | Cells |
          |---|---|
          | Not visible | @{I} |
          | Condensed, scattered | @{P} |
          | In one central row | @{M} |
          | Moving to the poles | @{A} |
          | In two new nuclei | @{T} |

          Assume that the counts are proportional to time. About how long does metaphase last?
        choice:
          show: '@{fix(it, 0)} min'
          right: {value: M / N * h * 60}
          wrong:
            - value: M / (N - I) * h * 60
              why: That divides by the cells in mitosis only. The @{h} hours include interphase, so all the cells count.
            - value: A / N * h * 60
              why: That uses the cells whose chromosomes are moving apart, which are in anaphase.
            - value: P / N * h * 60
              why: That uses the cells with scattered, condensed chromosomes, which are in prophase.
        verify: near(answer / (h * 60 - answer), M / (I + P + A + T))
        steps:
          - title: Pick out the cells in metaphase
            text: |
              In metaphase the chromosomes line up across the middle of the cell. There are @{M} such cells.
          - title: Find their share of all the cells
            text: |
              The five counts total @{N}, so metaphase takes $\frac{@{M}}{@{N}}$ of the cycle.
          - title: Apply that share to the cycle's length
            text: |
              The cycle lasts $@{h} \times 60 = @{h * 60}$ minutes.
              $$\frac{@{M}}{@{N}} \times @{h * 60} \approx @{fix(M / N * h * 60, 0)}\ \text{min}$$
        takeaway: The more cells you catch in a stage, the longer that stage lasts.
      - id: anaphase-inventory
        title: Chromosomes and DNA in a dividing cell
        skill: 5
        variants:
          - {n: 16, d: 6, stage: anaphase of mitosis, k: 2}
          - {n: 24, d: 5, stage: metaphase of mitosis, k: 1}
          - {n: 38, d: 7, stage: G₂, k: 1}
        prompt: |
          In G₁, a skin cell of a certain animal has @{n} chromosomes and @{d} pg of nuclear DNA. What does one such cell contain during @{stage}?
        choice:
          show: '@{it[1]} chromosomes and @{it[2]} pg of DNA'
          right: {value: '[k * n, 2 * d]'}
          wrong:
            - value: '[(3 - k) * n, 2 * d]'
              why: '@{k == 2 ? "That was true at metaphase. Once the sisters separate, each counts as a chromosome." : "That counts chromatids. Joined sisters make up one chromosome until anaphase."}'
            - value: '[n, d]'
              why: That describes G₁, or one daughter cell. This cell has copied its DNA and has not yet divided.
            - value: '[2 * n, d]'
              why: That splits the chromosomes without copying them. The DNA doubled in S phase.
        verify: 'answer[2] / 2 == d and answer[1] * (stage == "anaphase of mitosis" ? 1 : 2) == 2 * n'
        steps:
          - title: Track the DNA
            text: |
              The cell has passed through S phase and has not yet split, so it holds $2 \times @{d} = @{2 * d}$ pg.
          - title: Check whether the sisters are still joined
            text: |
              S phase left @{2 * n} chromatids in @{n} pairs. During @{stage} they @{k == 2 ? "have been pulled apart" : "are still joined at their centromeres"}.
          - title: Count the separate units
            text: |
              @{k == 2 ? "Each separated chromatid is now a chromosome" : "Each joined pair is one chromosome"}, so there are @{k * n}.
        takeaway: DNA doubles in S phase, but the chromosome count doubles only in anaphase.
      - id: dna-histogram
        title: What a drug does to dividing cells
        skill: 5
        kind: chain
        variants:
          - {a: 6, b: 6, c: 88, cond: Most, key: spin, where: 'twice the G₁ amount of DNA, so they have finished S phase and are in G₂ or M', look: 'Their chromosomes are condensed, so they have entered mitosis and cannot finish it.', cause: 'Without a spindle, chromosomes cannot attach, and the checkpoint in mitosis holds the cell there.'}
          - {a: 90, b: 4, c: 6, cond: Almost no, key: gf, where: 'the G₁ amount of DNA, so they have not begun S phase', look: 'Uncondensed chromosomes fit a cell that is waiting in interphase.', cause: 'A cell needs a growth factor signal to pass the G₁ checkpoint. Cells already past it finish dividing and then stop.'}
          - {a: 8, b: 7, c: 85, cond: Almost no, key: cdk, where: 'twice the G₁ amount of DNA, so they have finished S phase and are in G₂ or M', look: 'Their chromosomes are not condensed and each cell has one nucleus, so mitosis has not begun.', cause: 'The step from G₂ into mitosis is driven by the mitotic CDK.'}
        prompt: |
          Dividing cells are grown with or without a drug for the length of one cycle. The graph shows their DNA content, where 1 is the amount in G₁. @{cond} treated cells have condensed chromosomes, and none has two nuclei. What does the drug most likely block?
        figures:
          - alt: Of untreated cells, 55 percent have 1 unit of DNA, 25 percent between 1 and 2, and 20 percent 2 units. For treated cells the figures are @{a}, @{b} and @{c} percent.
            plot: |
              categories "1" "Between" "2" title="DNA per cell"
              y 0..100 "Cells (%)" step=20
              bars 55 25 20 "Untreated"
              bars @{a} @{b} @{c} "Drug"
        choice:
          pick: key
          options:
            - id: spin
              text: Assembly of the spindle
              why: Cells without a spindle stall in mitosis, with doubled DNA and condensed chromosomes.
            - id: gf
              text: Signaling by growth factors
              why: That would hold cells in G₁, with 1 unit of DNA. These cells have copied theirs.
            - id: cdk
              text: The CDK that starts mitosis
              why: That would hold cells in G₂, with doubled DNA that has not condensed.
            - id: cyto
              text: Division of the cytoplasm
              why: Cells would complete mitosis but fail to split, so they would have two nuclei.
        steps:
          - title: Find where the treated cells pile up
            text: |
              About @{max(a, c)}% have @{where}.
          - title: Add what the microscope shows
            text: |
              @{look}
          - title: Name what is needed to leave that stage
            text: |
              @{cause}
        takeaway: DNA content shows whether S phase is done, and the look of the chromosomes separates G₂ from mitosis.
      - id: stable-cyclin
        title: A cyclin that cannot be destroyed
        skill: 6
        kind: chain
        prompt: |
          The graph shows two proteins in a dividing frog embryo. Each mitosis begins as P nears its peak and ends just after P falls. One protein is a cyclin and the other is its CDK. Researchers supply a form of P that works normally but cannot be broken down. What is the most likely result?
        figures:
          - alt: The amount of P climbs for 25 minutes and then drops abruptly, three times over. The amount of Q is constant.
            plot: |
              x 0..90 "Time (min)" step=30
              y 0..12 "Amount of protein" bare
              axes height=140
              line 0,1 25,8 30,1 55,8 60,1 85,8 90,1 "P" at=42
              line 0,9.5 90,9.5 "Q" dashed at=42 above
        choice:
          right: Q stays active, and the cells enter mitosis but cannot leave it
          wrong:
            - text: Q stays active, and the cells complete each cycle more quickly
              why: Finishing mitosis requires the kinase to switch off. The cycle needs the fall in P as much as the rise.
            - text: Q stays inactive, and the cells remain in G₂ without dividing
              why: That would follow from a lack of cyclin. The stable form still binds and activates its CDK.
            - text: Q is broken down instead, and the cells divide at the usual rate
              why: The amount of Q never changes. A CDK is controlled by its partner, not by being destroyed.
        steps:
          - title: Identify the two proteins
            text: |
              A cyclin rises and falls with the cycle, so it is P. Q is the CDK, always present but active only when bound to P.
          - title: Link each change in P to an event
            text: |
              High P activates Q and starts mitosis. Destroying P switches Q off, which lets chromosomes uncoil and nuclei re-form.
          - title: Remove the fall
            text: |
              With stable P, Q's targets stay phosphorylated. The cells can start mitosis but are stuck there.
        takeaway: A cell enters mitosis by building cyclin and leaves it by destroying cyclin.
      - id: irradiated-lines
        title: Two cell lines after radiation
        skill: 6
        kind: chain
        prompt: |
          Two cell lines in G₁ receive a dose of radiation that breaks the same amount of DNA in each. The graph shows how many cells begin S phase within 12 hours (mean ± 2 SE). Which prediction is best supported?
        figures:
          - alt: In line J, 60 ± 5 percent of untreated cells and 10 ± 3 percent of irradiated cells begin S phase. In line K the figures are 64 ± 5 and 59 ± 6 percent.
            plot: |
              categories "Line J" "Line K"
              y 0..80 "Cells entering S (%)" step=20
              bars 60 64 "Untreated" error=5,5
              bars 10 59 "Irradiated" error=3,6
        choice:
          right: K will gain more mutations, since it copies damaged DNA
          wrong:
            - text: J will gain more mutations, since radiation disrupts its cycle
              why: J's pause is a working checkpoint. It gives the cells time to repair before they copy their DNA.
            - text: K will gain fewer mutations, since its DNA resists radiation
              why: The dose broke the same amount of DNA in both lines. K simply fails to react to it.
            - text: Both will gain equally few mutations, since both pause in G₁
              why: K's small drop lies within the error bars, so there is no evidence that it pauses.
        steps:
          - title: Compare each line with its own control
            text: |
              J falls from about 60% to 10%, with error bars far apart. K's bars overlap, so radiation has no significant effect on it.
          - title: Decide which behavior is the healthy one
            text: |
              A working G₁ checkpoint halts a cell that has damaged DNA. J has one. K has lost it, perhaps through a mutation in p53.
          - title: Follow the cells that do not stop
            text: |
              K replicates its DNA before the breaks are repaired, so errors become permanent and pass to daughter cells.
        takeaway: A cell that keeps cycling after DNA damage is not tougher, since it has lost a safeguard.
      - id: rb-and-cdk-drug
        title: Choosing a tumor for a CDK inhibitor
        skill: 6
        kind: chain
        prompt: |
          The protein E2F turns on the genes for S phase unless it is bound by the protein Rb. Cyclin D activates CDK4, which phosphorylates Rb and makes it release E2F. A new drug inhibits CDK4. A tumor with which single defect is most likely to stop dividing when given the drug?
        choice:
          right: It makes far too much cyclin D
          wrong:
            - text: It has lost both copies of the Rb gene
              why: The drug works by keeping Rb bound to E2F. With no Rb, E2F is free whatever CDK4 does.
            - text: Its E2F is unable to bind to Rb
              why: The drug would keep Rb unphosphorylated, but that Rb could not restrain this E2F.
            - text: Its Rb is stuck in the phosphorylated shape
              why: This Rb releases E2F without any help from CDK4, so inhibiting the kinase changes nothing.
        steps:
          - title: Trace how the drug stops a normal cell
            text: |
              With CDK4 inhibited, Rb stays unphosphorylated and holds E2F. The S-phase genes stay off, and the cell waits in G₁.
          - title: List what the drug relies on
            text: |
              Everything downstream of CDK4 must work: Rb must be present, able to take its binding shape and able to grip E2F.
          - title: Find the defect that leaves those intact
            text: |
              Excess cyclin D drives division only through CDK4. Inhibiting the kinase cuts off its effect and restores the brake.
        takeaway: A drug that applies a cell's brake is useless if the brake itself is missing.
      - id: apoptosis-bypass
        title: Cancer cells that will not die
        skill: 6
        kind: chain
        variants:
          - {a: Lives, b: Dies, c: Dies, key: rel, low: 'Injected cytochrome c kills the cancer cells, so caspases and everything after them work.', high: 'Active p53 does not kill them, although it kills normal cells. The signal is lost after p53.', res: after p53 but before cytochrome c reaches the cytosol}
          - {a: Dies, b: Dies, c: Dies, key: p53, low: 'Injected caspase and injected cytochrome c both kill the cancer cells, so the later steps work.', high: 'Active p53 kills them too, so even their mitochondria respond. Only DNA damage fails to.', res: between DNA damage and active p53}
          - {a: Lives, b: Lives, c: Dies, key: casp, low: 'Active caspase kills the cancer cells, so its targets are still there to be cut.', high: 'Cytochrome c in the cytosol does not kill them, although it kills normal cells.', res: between cytochrome c and active caspase}
        prompt: |
          In normal cells, severe DNA damage activates p53, which makes mitochondria release cytochrome c. In the cytosol, cytochrome c activates caspases, which kill the cell. A cancer line has one defect in this pathway.

          | Treatment | Normal cell | Cancer cell |
          |---|---|---|
          | DNA damaged | Dies | Lives |
          | Active p53 injected | Dies | @{a} |
          | Cytochrome c injected | Dies | @{b} |
          | Active caspase injected | Dies | @{c} |

          Which step fails in the cancer cells?
        choice:
          pick: key
          options:
            - id: p53
              text: Activating p53 after damage
              why: Then supplying active p53 would bypass the fault and kill the cells, but they live.
            - id: rel
              text: Releasing cytochrome c
              why: Then the cells would survive active p53 but be killed by injected cytochrome c.
            - id: casp
              text: Activating the caspases
              why: Injected cytochrome c kills these cells, and it can do so only by activating their caspases.
            - id: cut
              text: Responding to active caspases
              why: Injected caspase kills the cancer cells, so the last step works.
        steps:
          - title: Use the injections that kill to clear the later steps
            text: |
              An injection bypasses every step before it. @{low}
          - title: Move upstream until a treatment fails
            text: |
              @{high}
          - title: Place the fault between the two
            text: |
              The defect lies @{res}.
        takeaway: A pathway's fault lies just before the earliest component that can still trigger the response.
