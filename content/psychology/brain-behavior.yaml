skills:
  - Trace a signal along and between neurons
  - Predict how drugs change a synapse
  - Predict autonomic and hormonal responses
  - Link symptoms to brain regions
  - Reason about split-brain tests
  - Interpret twin studies
lessons:
  - id: neurons-and-synapses
    title: Neurons and Synapses
    cards:
      - title: The action potential
        text: |
          A resting neuron is negative inside. If its inputs push it to a **threshold**, sodium ions rush in and the voltage spikes. Potassium ions then flow out, which brings it down again, briefly below rest.

          This **action potential** is all or none. A stronger stimulus produces more frequent spikes, not taller ones.
        figures:
          - alt: A signal passes from the dendrites to the cell body, along the axon, and to the terminals.
            graph: |
              digraph {
                layout=neato; node [shape=box]
                Dendrites [pos="0,0.7!"]; "Cell body" [pos="1.8,0.7!"]; Axon [pos="1.8,0!"]; Terminals [pos="0,0!"]
                Dendrites -> "Cell body" -> Axon -> Terminals
              }
      - title: Across the synapse
        text: |
          At the terminals, a spike releases a **neurotransmitter**. It crosses a tiny gap and binds to receptors, exciting or inhibiting the next cell. It is then broken down, or taken back by **reuptake**.

          An **agonist** drug activates those receptors itself. An **antagonist** occupies them without activating them, and so blocks the message.
    problems:
      - id: message-order
        title: A message between neurons
        skill: 1
        prompt: |
          Order these events as one signal passes from a neuron to its neighbor.
        order:
          - text: The sending cell reaches threshold
            why: Nothing is sent until this happens.
          - text: A spike travels down its axon
            why: Reaching threshold triggers the spike.
          - text: Neurotransmitter enters the gap
            why: Release needs the spike to arrive.
          - text: Receptors are activated
            why: The chemical must cross the gap to reach them.
          - text: The receiving cell's voltage shifts
            why: Activated receptors let ions flow.
        steps:
          - title: Follow the electrical part
            text: |
              Reaching threshold starts a spike, which runs along the axon to its terminals.
          - title: Get across the gap
            text: |
              The spike cannot jump it, so a chemical is released and binds to receptors.
          - title: Return to an electrical signal
            text: |
              Those receptors change the voltage of the next cell.
        takeaway: At a typical synapse, a message goes from electrical to chemical and back.
      - id: label-the-spike
        title: Parts of a spike
        skill: 1
        prompt: |
          Match each labeled point on this action potential to what is happening there.
        figures:
          - alt: The voltage is flat at −70 mV at P, rises steeply through Q to a peak, falls through R, and dips below −70 mV at S before recovering.
            plot: |
              x 0..6 "Time" bare
              y -100..50 "mV" step=50
              line 0,-70 1.2,-70 1.6,-55 2.1,35 3,-70 3.4,-82 4.2,-77 5.2,-70 6,-70
              point 0.6,-70 "P" above
              point 1.767,-25 "Q" left
              point 2.614,-25 "R" right
              point 3.8,-79.5 "S" above
        match:
          - left: Point P
            right: Resting
            why: No stimulus has moved the voltage yet.
          - left: Point Q
            right: Sodium rushing in
            why: Positive charge entering drives the voltage up.
          - left: Point R
            right: Potassium rushing out
            why: Positive charge leaving drives the voltage down.
          - left: Point S
            right: Recovering from below rest
            why: Potassium channels are slow to close.
        steps:
          - title: Find the baseline
            text: |
              P is on the flat resting level, and S lies just under it.
          - title: Explain the rise
            text: |
              At Q the inside is becoming more positive, so sodium is coming in.
          - title: Explain the fall
            text: |
              At R it is becoming more negative, so potassium is going out.
        takeaway: Both ions are positive, so the direction of flow decides which way the voltage moves.
      - id: inputs-to-fire
        title: Adding up a neuron's inputs
        skill: 1
        kind: chain
        variants:
          - {u: 2, k: 3, d: 2}
          - {u: 3, k: 4, d: 2}
          - {u: 2, k: 4, d: 3}
        let:
          need: 15 + k * d
        prompt: |
          A model neuron rests at −70 mV and fires on reaching −55 mV. Each excitatory input adds @{u} mV, and each inhibitory input subtracts @{d} mV.

          If @{k} inhibitory inputs are active, how many excitatory inputs does it need at that moment to fire?
        number:
          answer: ceil(need / u)
          slips:
            - value: floor(need / u)
              why: That stops just short of threshold, which gives no spike at all.
        verify: -70 + answer * u - k * d >= -55 and -70 + (answer - 1) * u - k * d < -55
        steps:
          - title: Apply the inhibition
            text: |
              It lowers the voltage to $-70 - @{k * d} = @{-70 - k * d}$ mV.
          - title: Find the distance to threshold
            text: |
              The cell must now rise by @{need} mV.
          - title: Cover it with whole inputs
            text: |
              With @{floor(need / u)} it gains only @{u * floor(need / u)} mV, so it needs @{ceil(need / u)}.
        takeaway: A neuron fires when excitation minus inhibition reaches its threshold.
      - id: drug-mechanisms
        title: Three drugs at a synapse
        skill: 2
        variants:
          - {nt: serotonin}
          - {nt: dopamine}
        prompt: |
          Match each observation at a @{nt} synapse to the kind of drug that would produce it.
        match:
          - left: Receptors respond even when no @{nt} is present
            right: Agonist
            why: The drug stands in for the transmitter.
          - left: Release is normal, but receptors barely respond
            right: Antagonist
            why: The transmitter cannot reach its binding sites.
          - left: Each burst of @{nt} lingers in the gap
            right: Reuptake blocker
            why: The sending cell cannot clear it away.
        steps:
          - title: Find the drug that needs no natural signal
            text: |
              Only an agonist can activate receptors by itself.
          - title: Find the one that weakens the signal
            text: |
              With plenty of @{nt} but little response, the receptors must be blocked.
          - title: Find the one that changes its duration
            text: |
              Slower removal points to blocked reuptake.
        takeaway: Ask which stage of transmission a drug touches before predicting its effect.
      - id: blocking-a-brake
        title: A drug at an inhibitory synapse
        skill: 2
        kind: chain
        variants:
          - {drug: blocks GABA receptors, key: more, eff: weakens, res: 'With less braking, it fires more often.'}
          - {drug: blocks the reuptake of GABA, key: less, eff: strengthens, res: 'With more braking, it fires less often.'}
        prompt: |
          A neuron is firing steadily while receiving some GABA, an inhibitory transmitter. A drug @{drug}. What happens to the neuron's spikes?
        choice:
          pick: key
          options:
            - id: more
              text: They become more frequent
              why: Leaving GABA in the gap increases the inhibition.
            - id: less
              text: They become less frequent
              why: What is being blocked here is a brake.
            - id: tall
              text: They become much taller
              why: A spike's size does not grow with its input.
            - id: short
              text: They become much shorter
              why: A spike happens fully or not at all.
        steps:
          - title: Find the drug's effect on the transmitter's message
            text: |
              A drug that @{drug} @{eff} that message.
          - title: Recall what the message says
            text: |
              GABA makes it harder for the cell to reach threshold.
          - title: Combine the two effects
            text: |
              @{res}
        takeaway: A drug's effect depends both on what it does to a transmitter and on what that transmitter does.
  - id: body-and-brain
    title: Body and Brain
    cards:
      - title: Fast nerves, slow hormones
        text: |
          The **sympathetic** system readies you for action. It speeds the heart, widens the pupils and slows digestion. The **parasympathetic** system does the reverse.

          Hormones travel in the blood, so they act later and last longer. Under stress, the hypothalamus signals the pituitary, which makes the adrenal glands release **cortisol**. Cortisol then damps both earlier signals.
      - title: Regions and their jobs
        text: |
          Damage to one region can remove one ability while sparing others.

          | Region | Needed for |
          |---|---|
          | Prefrontal cortex | Planning and restraint |
          | Hippocampus | New memories of events |
          | Cerebellum | Smooth movement |
          | Occipital lobe | Vision |
          | Broca's area, frontal | Producing speech |
          | Wernicke's area, temporal | Understanding speech |

          Language is usually on the left. The back of each frontal lobe moves the opposite side of the body.
    problems:
      - id: autonomic-pattern
        title: The body changes gear
        skill: 3
        variants:
          - {scene: A cyclist is suddenly cut off by a truck, key: symp, sys: sympathetic, goal: urgent action, res: 'The heart speeds up to supply the muscles, and digestion is put on hold.'}
          - {scene: 'A student finishes a tense exam, eats lunch and relaxes', key: para, sys: parasympathetic, goal: rest and refueling, res: 'The heart slows from its earlier pace, and digestion picks up.'}
        prompt: |
          @{scene}. Which changes should you expect?
        choice:
          pick: key
          options:
            - id: symp
              text: Faster heart, slower digestion
              why: That is the pattern for facing a threat.
            - id: para
              text: Slower heart, faster digestion
              why: That is the pattern for recovering in safety.
            - id: up
              text: Faster heart, faster digestion
              why: Neither branch speeds up every organ.
            - id: down
              text: Slower heart, slower digestion
              why: Neither branch slows down every organ.
        steps:
          - title: Decide what the situation calls for
            text: |
              The body needs @{goal}.
          - title: Name the branch that provides it
            text: |
              That is the job of the @{sys} system.
          - title: Apply it to each organ
            text: |
              @{res}
        takeaway: The autonomic system shifts resources between organs, so some speed up as others slow down.
      - id: cortisol-feedback
        title: A medicine that acts like cortisol
        skill: 3
        kind: chain
        prompt: |
          A healthy volunteer takes a drug that the brain and pituitary treat as cortisol. What happens to the pituitary's signal, and to the body's own cortisol output?
        figures:
          - alt: The hypothalamus stimulates the pituitary, which stimulates the adrenal glands, which release cortisol. Cortisol inhibits the hypothalamus and pituitary.
            graph: |
              digraph {
                ranksep=0.2; node [shape=box]
                Hypothalamus -> Pituitary -> Adrenals -> Cortisol [weight=9]
                Cortisol -> Hypothalamus [style=dashed, arrowhead=tee, label=" inhibits", constraint=false]
                Cortisol -> Pituitary [style=dashed, arrowhead=tee, constraint=false]
              }
        choice:
          right: The signal falls, and output falls
          wrong:
            - text: The signal rises, and output rises
              why: That would be positive feedback, but cortisol inhibits.
            - text: The signal falls, and output rises
              why: The adrenal glands follow the pituitary's signal.
            - text: The signal rises, and output falls
              why: That pattern would point to failing adrenal glands.
        steps:
          - title: Work out what the brain detects
            text: |
              It seems that there is already plenty of cortisol.
          - title: Follow the feedback
            text: |
              The hypothalamus and pituitary are inhibited, so the signal falls.
          - title: Continue down the chain
            text: |
              With less stimulation, the adrenal glands make less of their own.
        takeaway: In a negative feedback loop, adding the end product turns its production down.
      - id: symptom-to-region
        title: Four patients
        skill: 4
        prompt: |
          Match each new symptom to the region that is most likely damaged.
        match:
          - left: Recalls childhood, but not this morning
            right: Hippocampus
            why: New events are no longer being stored.
          - left: Is strong, but overshoots when reaching
            right: Cerebellum
            why: Movements are made, but not fine-tuned.
          - left: Has become impulsive and cannot plan
            right: Prefrontal cortex
            why: Control over behavior has weakened.
          - left: Has healthy eyes, but a large blind area
            right: Occipital lobe
            why: Visual signals arrive, but are not processed.
        steps:
          - title: Use what is spared to narrow each problem
            text: |
              Old memories, muscle strength and the eyes are intact, so none of those is at fault.
          - title: Name the ability that has been lost
            text: |
              The four are storing new events, coordination, self-control and visual processing.
          - title: Link each ability to its region
            text: |
              In that order, they depend on the hippocampus, cerebellum, prefrontal cortex and occipital lobe.
        takeaway: What a patient can still do is as informative as what they cannot.
      - id: locate-the-stroke
        title: Locating a stroke
        skill: 4
        kind: chain
        variants:
          - {sym: 'follows simple requests, but speaks in slow, effortful fragments and has a weak right arm', key: lf, side: 'Both the language problem and the right-sided weakness point to the left hemisphere.', lobe: 'Speech production and movement are neighbors in the frontal lobe.'}
          - {sym: 'speaks fluently but makes little sense, cannot follow simple requests, and has no weakness', key: lt, side: 'A language problem points to the left hemisphere.', lobe: 'Comprehension is lost while movement is spared, which fits the temporal lobe.'}
          - {sym: 'speaks and understands normally, but has a weak left arm', key: rf, side: 'Left-sided weakness with normal language points to the right hemisphere.', lobe: 'Voluntary movement is directed from the frontal lobe.'}
        prompt: |
          After a stroke, a patient with typical brain organization @{sym}. Where is the damage most likely to be?
        choice:
          pick: key
          options:
            - id: lf
              text: Left frontal lobe
              why: That would tend to cause halting speech or right-sided weakness.
            - id: lt
              text: Left temporal lobe
              why: That would tend to harm comprehension, without weakness.
            - id: rf
              text: Right frontal lobe
              why: That would tend to weaken the left side and spare language.
            - id: rt
              text: Right temporal lobe
              why: That usually spares both basic language and strength.
        steps:
          - title: Decide on the side
            text: |
              @{side}
          - title: Decide on the lobe
            text: |
              @{lobe}
          - title: Check that one site explains everything
            text: |
              It accounts for what is lost and what is spared, so no second injury is needed.
        takeaway: Look for the single location that explains the whole pattern of symptoms.
      - id: two-opposite-patients
        title: Two patients with opposite problems
        skill: 4
        prompt: |
          One patient can recognize voices but not faces. Another, with damage in a different place, can recognize faces but not voices. What does the pair show that either alone could not?
        choice:
          right: The skills rely on partly separate systems
          wrong:
            - text: Faces are simply harder than voices
              why: The second patient manages faces while failing at voices.
            - text: One general system handles both skills
              why: Damage to one system would not give opposite patterns.
            - text: Each skill uses only one spot in the brain
              why: A region can be necessary without working alone.
        steps:
          - title: Find another explanation for the first patient
            text: |
              Perhaps faces are just harder, and any damage affects them first.
          - title: Test it on the second
            text: |
              This patient keeps the supposedly harder skill, so difficulty cannot be the reason.
          - title: Draw the limited conclusion
            text: |
              Each skill needs something that the other does not.
        takeaway: Opposite patterns of loss are strong evidence that two abilities are separate.
  - id: hemispheres-and-heredity
    title: Hemispheres and Heredity
    cards:
      - title: A divided brain
        text: |
          Whatever is to the left of your gaze goes first to the right hemisphere, and the reverse. Each hemisphere also feels and guides the opposite hand.

          In a **split-brain** patient, the corpus callosum between them has been cut. Usually only the left hemisphere can speak, so the right one must answer by pointing or choosing.
      - title: Comparing twins
        text: |
          Identical twins share nearly all their genetic variants, and fraternal twins share about half. If identical pairs are more alike, genes are the likely reason, provided that both kinds share their surroundings equally. Likeness that genes do not explain points to **shared environment**. Differences between identical twins reflect individual experience and chance.

          **Heritability** is the share of the differences within a population that is linked to genes. A rough estimate is twice the gap between the two twin correlations.
    problems:
      - id: two-words-flashed
        title: Two pictures at once
        skill: 5
        variants:
          - {L: key, R: spoon, ask: say that she saw, key: right, hemi: 'Speech comes from the left hemisphere.', got: 'That hemisphere received the right visual field, so she says "spoon".'}
          - {L: ball, R: comb, ask: pick out by touch with her left hand, key: left, hemi: 'The left hand is guided by the right hemisphere.', got: 'That hemisphere received the left visual field, so the hand picks the ball.'}
          - {L: cup, R: pencil, ask: pick out by touch with her right hand, key: right, hemi: 'The right hand is guided by the left hemisphere.', got: 'That hemisphere received the right visual field, so the hand picks the pencil.'}
        prompt: |
          A split-brain patient with speech in her left hemisphere stares at a dot. Two pictures flash briefly, a @{L} to the left of the dot and a @{R} to the right. What will she @{ask}?
        figures:
          - alt: A screen has a @{L} on the left, a dot in the middle and a @{R} on the right.
            graph: |
              graph {
                layout=neato; node [shape=box]
                a [label="@{L}", pos="0,0!"]; d [shape=point, width=0.1, pos="1.1,0!"]; b [label="@{R}", pos="2.2,0!"]
              }
        choice:
          pick: key
          options:
            - id: left
              text: Only the @{L}
              why: That picture went to the right hemisphere, which is not the one answering.
            - id: right
              text: Only the @{R}
              why: That picture went to the left hemisphere, which is not the one answering.
            - id: both
              text: Both objects
              why: The hemispheres cannot share what they saw.
            - id: none
              text: Neither object
              why: Each hemisphere saw one picture clearly.
        steps:
          - title: Find which hemisphere gives the answer
            text: |
              @{hemi}
          - title: Find what it saw
            text: |
              @{got}
          - title: Account for the other picture
            text: |
              It reached the other hemisphere, and cannot cross the cut.
        takeaway: In a split-brain test, the way of answering decides which hemisphere you hear from.
      - id: one-eye-covered
        title: A test with one eye covered
        skill: 5
        kind: chain
        prompt: |
          A split-brain patient has speech in his left hemisphere. His right eye is covered. As he stares at a dot with his **left eye**, a picture flashes just to the **right** of it. Can he name it?
        choice:
          right: Yes, as it reaches the left hemisphere
          wrong:
            - text: No, as it reaches the right hemisphere
              why: The pathways divide by visual field, not by eye.
            - text: Yes, as it reaches the right hemisphere
              why: That hemisphere does not get it, and could not speak if it did.
            - text: No, as it reaches neither hemisphere
              why: One eye can see on both sides of the dot.
        steps:
          - title: Decide which detail controls the route
            text: |
              Each eye sends signals to both hemispheres. What matters is the side of the dot.
          - title: Follow that route
            text: |
              The right visual field goes to the left hemisphere.
          - title: Check what that hemisphere can do
            text: |
              It can speak, so he names the picture.
        takeaway: Each hemisphere gets the opposite half of the scene from both eyes.
      - id: shared-environment
        title: Genes and a shared home
        skill: 6
        kind: chain
        variants:
          - {mz: 0.7, dz: 0.45}
          - {mz: 0.5, dz: 0.3}
          - {mz: 0.8, dz: 0.65}
        let:
          h: 2 * (mz - dz)
        prompt: |
          For twins raised together, a trait correlates @{mz} in identical pairs and @{dz} in fraternal pairs.

          In a simple model, the first is $h + c$ and the second is $h/2 + c$. Here $h$ is heritability and $c$ is the effect of shared environment. Find $c$.
        number:
          answer: round(mz - h, 4)
          slips:
            - value: h
              why: That is the heritability.
        verify: near(mz - answer, 2 * (dz - answer))
        steps:
          - title: Subtract to remove what both kinds of twin share
            text: |
              The gap, $@{mz} - @{dz} = @{mz - dz}$, reflects half of the genetic effect.
          - title: Find the whole genetic effect
            text: |
              Doubling gives a heritability of @{h}.
          - title: See what similarity is left over
            text: |
              Shared environment accounts for $@{mz} - @{h} = @{mz - h}$.
        takeaway: It is the gap between the twin correlations that points to genes, not their height.
      - id: meaning-of-heritability
        title: What a heritability means
        skill: 6
        variants:
          - {h: 40, t: sociability}
          - {h: 60, t: reading speed}
        prompt: |
          In one population, the heritability of @{t} is estimated at @{h}%. Which statement follows?
        choice:
          right: Genes account for @{h}% of its variation there
          wrong:
            - text: Genes supply @{h}% of each person's score
              why: Heritability describes differences among people, not parts of one person.
            - text: Training can change it by @{100 - h}% at most
              why: A new environment can shift even a highly heritable trait.
            - text: Genes explain @{h}% of gaps between countries
              why: Variation within a group does not explain differences between groups.
        steps:
          - title: Recall what is being divided up
            text: |
              It is the spread of @{t} across people.
          - title: Note where the estimate applies
            text: |
              It holds for this population, in the environments that it currently has.
          - title: Reject the claims that go further
            text: |
              It says nothing about one individual, about new kinds of training or about other groups.
        takeaway: Heritability is a fact about variation in a particular population.
      - id: patterns-of-twins
        title: Three patterns in twin data
        skill: 6
        prompt: |
          Each pair of correlations is for twins raised together. Match it to the main source of variation that it suggests.
        match:
          - left: Identical 0.80, fraternal 0.40
            right: Genes
            why: Halving the genetic overlap halves the similarity.
          - left: Identical 0.80, fraternal 0.78
            right: Shared environment
            why: Twins are alike whatever their genetic overlap.
          - left: Identical 0.15, fraternal 0.10
            right: Individual experience and chance
            why: Even twins with the same genes and home are unalike.
        steps:
          - title: Look for a large gap between the two kinds of twin
            text: |
              Only 0.80 against 0.40 has one, so only there do genes dominate.
          - title: Look for similarity with no gap
            text: |
              Values of 0.80 and 0.78 point to something that both kinds of pair share equally, such as a home.
          - title: Explain the lack of similarity
            text: |
              A value of 0.15 leaves most variation to unshared experience and measurement error.
        takeaway: Similar identical twins show a genetic effect only if fraternal twins are less similar.
