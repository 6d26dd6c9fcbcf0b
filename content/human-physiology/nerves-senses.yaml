skills:
  - Link the phases of an action potential to the states of its channels
  - Predict what a drug or toxin does at a synapse
  - Locate a lesion from the functions that are lost
  - Predict the effects of sympathetic and parasympathetic activity
  - Follow a visual signal from photoreceptor to cortex
  - Follow a sound from the eardrum to the auditory nerve
lessons:
  - id: spikes-and-synapses
    title: Action Potentials and Synapses
    cards:
      - title: Two channels make a spike
        text: |
          At threshold, voltage-gated **Na⁺ channels** open and the membrane depolarizes. Within about a millisecond they **inactivate**. Slower **K⁺ channels** then repolarize the cell, and they close late enough to cause an undershoot.

          An inactivated Na⁺ channel cannot reopen until the membrane has repolarized. This gives an **absolute refractory period**, in which no stimulus works. A **relative refractory period** follows, in which only a stronger stimulus works. Spikes are all-or-none, so a stronger stimulus makes them more frequent, not taller.
      - title: Crossing a synapse
        text: |
          A spike opens voltage-gated **Ca²⁺ channels** in the terminal. Calcium makes vesicles fuse, and their transmitter binds receptors on the next cell. The signal ends when the transmitter is taken back up or broken down, as acetylcholine is by acetylcholinesterase.

          Single vesicles also fuse spontaneously, each giving a **miniature** potential. If one gives 0.5 mV and a spike gives 10 mV, the spike released about 20 vesicles. Blocking receptors shrinks both responses, while blocking release shrinks only the response to a spike.
    problems:
      - id: phases-of-a-spike
        title: Channels at four moments of a spike
        skill: 1
        prompt: |
          Match each point on this action potential to the state of most of the axon's **voltage-gated** channels.
        figures:
          - alt: P is on the flat baseline at −70 mV. Q is on the steep rise and R on the fall. S is in the dip below the baseline that follows.
            plot: |
              x 0..7 "Time" bare
              y -100..50 "Voltage (mV)" step=25
              line 0,-70 1,-70 blue
              curve 1,-70 1.45,-55 1.7,-10 2,35 2.5,-15 3,-70 3.6,-85 4.4,-80 6,-71 7,-70 blue
              point 0.5,-70 "P" above
              point 1.7,-10 "Q" left
              point 2.5,-15 "R" right
              point 4.4,-80 "S" above
        match:
          - left: Point P
            right: Na⁺ and K⁺ both closed
            why: At rest, leak channels set the voltage and the gated ones are shut.
          - left: Point Q
            right: Na⁺ open, K⁺ not yet open
            why: Only a large inward sodium current can drive so steep a rise.
          - left: Point R
            right: Na⁺ inactivated, K⁺ open
            why: Sodium entry has been cut off, and potassium is carrying charge out.
          - left: Point S
            right: Na⁺ recovering, K⁺ closing
            why: The potassium channels that remain open hold the cell below rest.
        steps:
          - title: Look at which way the voltage is moving
            text: |
              Q and R are at similar voltages, but the trace rises at Q and falls at R. Sodium is entering at Q, and potassium is leaving at R.
          - title: Explain why the rise has stopped
            text: |
              By R, the sodium channels have inactivated, so nothing opposes the potassium current.
          - title: Separate the two quiet points
            text: |
              S is below the resting level at P. That takes extra potassium conductance, from gated channels that are slow to close.
        takeaway: The direction in which the voltage moves shows which current is winning.
      - id: four-synaptic-drugs
        title: Four drugs at a cholinergic synapse
        skill: 2
        prompt: |
          A nerve that releases acetylcholine (ACh) is stimulated far from its terminal. Match each drug's target to what is seen when that target is fully blocked.
        match:
          - left: Voltage-gated Na⁺ channels
            right: No spike reaches the terminal
            why: The axon needs sodium channels to conduct.
          - left: Voltage-gated Ca²⁺ channels
            right: A spike arrives but releases no ACh
            why: Calcium entry is the link between the spike and vesicle fusion.
          - left: Postsynaptic ACh receptors
            right: ACh is released but has no effect
            why: The terminal works normally, but the next cell cannot detect its signal.
          - left: Acetylcholinesterase
            right: The response lasts longer
            why: Transmitter that is not broken down binds again and again.
        steps:
          - title: List the stages of transmission
            text: |
              The spike travels, calcium enters, ACh is released, receptors open, and the enzyme clears the ACh.
          - title: Cut the chain at each target
            text: |
              Everything before a block still happens. Sodium channels act before the spike arrives, calcium channels before release, and receptors after release.
          - title: Treat the off switch separately
            text: |
              Acetylcholinesterase ends the signal, so blocking it prolongs the response instead of preventing it.
        takeaway: A blocker spares every stage before its target and changes those after it.
      - id: fastest-firing
        title: The fastest that an axon can fire
        skill: 1
        variants:
          - {a: 2, r: 8}
          - {a: 1.25, r: 5}
          - {a: 2.5, r: 10}
        prompt: |
          For @{a} ms from the start of each spike, too few of an axon's Na⁺ channels are available to start another. Its threshold then stays above normal until @{r} ms from the start of the spike.

          What upper limit does this put on its firing rate, however strong the stimulus?
        number:
          answer: 1000 / a
          unit: spikes/s
          slips:
            - value: 1000 / r
              why: That waits for the threshold to return to normal. A strong stimulus can fire the axon in the relative refractory period.
            - value: 1 / a
              why: That is the number of spikes in each millisecond, not in each second.
        verify: near(sumOf(f(k) = a, 1, round(answer)), 1000)
        steps:
          - title: Decide which period a strong stimulus can overcome
            text: |
              A raised threshold can be reached with more current. No current can open inactivated channels, so only the absolute refractory period is a hard limit.
          - title: Find the closest spacing of spikes
            text: |
              A new spike can begin no sooner than @{a} ms after the last one began.
          - title: Count the spikes in one second
            text: |
              A second is 1000 ms.
              $$\frac{1000}{@{a}} = @{1000 / a}$$
        takeaway: The absolute refractory period caps the firing rate, and the relative one makes the rate depend on stimulus strength.
      - id: held-depolarized
        title: An axon held above its resting potential
        skill: 1
        kind: chain
        prompt: |
          High extracellular K⁺ slowly takes an axon from −70 mV to −45 mV and holds it there. It now gives no spike, even to a strong stimulus.

          With the bath unchanged, an electrode holds it at −80 mV for 50 ms. The same stimulus then gives a full spike. Why had it failed?
        choice:
          right: Its Na⁺ channels were inactivated
          wrong:
            - text: Its Na⁺ gradient had run down
              why: The pump could not rebuild a lost gradient in 50 ms, yet the spike came back at full size.
            - text: It was too far below its threshold
              why: High potassium made the axon less negative. It was the move to a more negative voltage that restored firing.
            - text: K⁺ ions were plugging its Na⁺ channels
              why: The potassium was still there when the spike returned. It acts by changing the voltage.
        steps:
          - title: Ask what the rescue changed
            text: |
              The ion concentrations were the same in both trials. Only the voltage before the stimulus differed, and only for 50 ms.
          - title: Find a process that depends on recent voltage
            text: |
              Sodium channels inactivate when the membrane stays depolarized. At a steady −45 mV, few are left that can open.
          - title: Check that it explains the recovery
            text: |
              A negative voltage returns them to the closed but ready state within milliseconds, so a full spike becomes possible.
        takeaway: A brief depolarization excites a cell, but a lasting one can silence it.
      - id: before-or-after-cleft
        title: Which side of the synapse a toxin acts on
        skill: 2
        kind: chain
        variants:
          - {m: 0.4, ev: 2, key: pre, res: 'Each vesicle has its usual effect, but fewer are released. The toxin acts on the terminal.'}
          - {m: 0.1, ev: 2, key: post, res: 'The usual number of vesicles is released, but each does less. Of the actions offered, only a receptor block does that.'}
          - {m: 0.2, ev: 1, key: both, res: 'Each vesicle does less, and fewer are released as well. Both sides are affected.'}
        prompt: |
          At a synapse, the responses to one vesicle and to one presynaptic spike are recorded. Assume that the effects of vesicles add, and that their contents do not change.

          | Response | Before | With toxin |
          |---|---|---|
          | One vesicle | 0.4 mV | @{m} mV |
          | One spike | 8 mV | @{ev} mV |

          What does the toxin do?
        choice:
          pick: key
          options:
            - id: pre
              text: It only reduces vesicle release
              why: Releasing fewer vesicles would not shrink the response to a single one.
            - id: post
              text: It only blocks some receptors
              why: A receptor block alone would shrink both responses by the same factor.
            - id: both
              text: It reduces release and blocks receptors
              why: '@{key == "pre" ? "One vesicle still has its full effect, so the receptors are working." : "The smaller effect of each vesicle accounts for the whole fall, so release is normal."}'
            - id: enz
              text: It slows the removal of transmitter
              why: Transmitter that lingered would make the responses larger or longer, not smaller.
        verify: 'answer == (near(m, 0.4) ? "pre" : (near(ev / 8, m / 0.4) ? "post" : "both"))'
        steps:
          - title: Use the single vesicle to test the receiving cell
            text: |
              One vesicle is a fixed dose of transmitter. It gave 0.4 mV and now gives @{m} mV, so the cell's sensitivity is @{m == 0.4 ? "unchanged" : "reduced"}.
          - title: Count the vesicles released by a spike
            text: |
              Before the toxin there were $8/0.4 = 20$. With it, the count is
              $$\frac{@{ev}}{@{m}} = @{ev / m}$$
          - title: Put the two tests together
            text: |
              @{res}
        takeaway: A synaptic response is the number of vesicles times the effect of each, and a drug can change either.
  - id: pathways-and-autonomics
    title: Pathways and Autonomic Control
    cards:
      - title: What is lost shows where
        text: |
          The **cerebellum** corrects movements as they happen, and the **basal ganglia** help to start and scale them. The **hippocampus** forms new memories of events. In most people, the left frontal lobe (**Broca's area**) produces speech, and the left temporal lobe (**Wernicke's area**) is needed to understand it.

          The motor cortex, at the back of each frontal lobe, moves the **opposite** side of the body. So a weak left hand can point to the right frontal lobe.
      - title: Where the pathways cross
        text: |
          Motor commands, vibration and position sense cross the midline in the **medulla**. In the spinal cord they therefore run on the same side as the limb that they serve.

          Pain and temperature signals cross **in the cord**, close to where they enter, and climb on the opposite side. Above the medulla, all these pathways serve the opposite side of the body. A peripheral nerve carries every kind of signal for its own territory.
        figures:
          - alt: Two signals enter the cord from the same leg. Pain crosses the midline at once and ascends. Vibration ascends on the side of entry and crosses in the medulla.
            diagram: |
              line 5,0 5,6 gray dashed
              text 5,-0.4 "midline" gray
              line 1,0.6 6.6,0.6 6.6,6 orange arrow
              line 1,1.2 4,1.2 4,4 5.8,4.8 5.8,6 blue arrow
              text 7.5,2.6 "Pain" orange
              text 2.6,2.6 "Vibration" blue
              text 0.2,0.9 "Leg"
              text 2.4,4.5 "Medulla" gray
      - title: Two autonomic divisions
        text: |
          **Sympathetic** nerves mostly release norepinephrine. Its α₁ receptors narrow vessels and widen the pupil, and β₁ receptors speed the heart. Epinephrine also reaches β₂ receptors, which relax the airways and the vessels of muscle.

          **Parasympathetic** nerves release acetylcholine onto **muscarinic** receptors. They slow the heart, narrow the pupil and airways, and drive saliva, the gut and the bladder. Sweat glands are an exception, with sympathetic nerves but muscarinic receptors.

          Both divisions are active at rest, so blocking one reveals the other.
    problems:
      - id: four-brain-lesions
        title: Four patients with brain damage
        skill: 3
        prompt: |
          Match each patient's main difficulty to the most likely site of damage.
        match:
          - left: Strong, but overshoots when reaching
            right: Cerebellum
            why: The command is intact, but errors are not corrected along the way.
          - left: Rigid and slow to start moving
            right: Basal ganglia
            why: These circuits release wanted movements and set their size.
          - left: Recalls childhood but not breakfast
            right: Hippocampus
            why: It is needed to lay down new memories more than to recall remote ones.
          - left: Speaks fluently but makes no sense
            right: Wernicke's area
            why: Speech is still produced, but its meaning is no longer processed.
        steps:
          - title: Sort the problems into movement and cognition
            text: |
              Two patients move badly without being paralyzed, which points to the systems that shape movement. The other two have trouble with memory or language.
          - title: Separate starting a movement from steering it
            text: |
              Slow starts with rigidity implicate the basal ganglia. Poor aim implicates the cerebellum.
          - title: Use what is spared in the other two
            text: |
              Old memories survive, so the failure is in forming new ones, in the hippocampus. Fluency survives, so the language fault is in Wernicke's area rather than Broca's.
        takeaway: What a patient can still do locates a lesion as much as what is lost.
      - id: muscarinic-poisoning
        title: Signs of a poisoning
        skill: 4
        kind: chain
        variants:
          - {case: 'A child eats berries containing atropine, which blocks muscarinic receptors.', key: block, act: 'Atropine prevents acetylcholine from acting, so every muscarinic effect is lost.', eye: 'Without that drive, the pupils widen and the mouth dries.', sw: 'They stop working too, so the skin is dry.'}
          - {case: 'A farm worker absorbs an insecticide that inhibits acetylcholinesterase.', key: excess, act: 'Acetylcholine is no longer broken down, so muscarinic effects are exaggerated.', eye: 'With extra drive, the pupils narrow and saliva pours.', sw: 'They are overdriven too, so the skin is wet.'}
        prompt: |
          @{case} Which set of signs is expected?
        choice:
          pick: key
          options:
            - id: block
              text: Wide pupils, dry mouth, dry skin
              why: That is too little muscarinic activity. Inhibiting the enzyme leaves more acetylcholine, not less.
            - id: excess
              text: Small pupils, drooling, sweaty skin
              why: That is too much muscarinic activity, which is the opposite of a receptor block.
            - id: symp
              text: Wide pupils, dry mouth, sweaty skin
              why: That is the pattern of sympathetic arousal. A muscarinic change moves saliva and sweat in the same direction.
            - id: para
              text: Small pupils, drooling, dry skin
              why: That has the salivary glands overdriven and the sweat glands idle, but both use muscarinic receptors.
        steps:
          - title: Decide what happens to acetylcholine's action
            text: |
              @{act}
          - title: Apply that to the parasympathetic targets
            text: |
              Muscarinic receptors constrict the pupil and stimulate saliva. @{eye}
          - title: Check the receptors of the sweat glands
            text: |
              Their nerves are sympathetic, but the glands have muscarinic receptors. @{sw}
        takeaway: A drug's effects follow the receptor that it acts on, whichever division supplies the nerve.
      - id: resting-autonomic-tone
        title: Heart rate with its nerves blocked
        skill: 4
        kind: chain
        variants:
          - {rest: 64, at: 120, be: 54, both: 100}
          - {rest: 58, at: 112, be: 50, both: 92}
          - {rest: 70, at: 126, be: 60, both: 105}
        prompt: |
          A resting volunteer's heart rate is measured with no drug, with a full muscarinic (M) block, with a full β block and with both.

          At what rate would her heart beat if its **parasympathetic** nerves alone stopped firing?
        figures:
          - alt: The rate is @{rest} with no drug, @{at} with the muscarinic block, @{be} with the β block and @{both} with both.
            plot: |
              categories "None" "M" "β" "Both" title="Receptors blocked"
              y 0..150 "Beats per minute" step=50
              bars @{rest} @{at} @{be} @{both} values
        choice:
          right: About @{at} beats/min
          wrong:
            - text: About @{both} beats/min
              why: That is the pacemaker's own rate, with neither division acting. Her sympathetic drive would remain.
            - text: About @{be} beats/min
              why: That removes the sympathetic input, which acts through β receptors.
            - text: About @{rest} beats/min
              why: That assumes that the parasympathetic nerves are silent at rest, but blocking their receptors has a large effect.
        steps:
          - title: Link each division to its receptor in the heart
            text: |
              Parasympathetic fibers slow the pacemaker through muscarinic receptors. Sympathetic fibers speed it through β receptors.
          - title: Find the trial that mimics the loss
            text: |
              Silent parasympathetic nerves have the same effect as a muscarinic block alone, which gave @{at} beats/min.
          - title: Compare with the pacemaker's own rate
            text: |
              With both blocked, the rate is @{both}. Unopposed sympathetic tone adds @{at - both} to that. Her normal @{rest} is far below it, so the parasympathetic brake dominates at rest.
        takeaway: Removing one autonomic input leaves the other acting unopposed.
      - id: weak-arm-halting-speech
        title: A weak arm and halting speech
        skill: 3
        prompt: |
          After a stroke, a right-handed woman has a weak right arm and a drooping right lower face. She follows spoken instructions well, but speaks only in slow, effortful single words. Where is the damage most likely to be?
        choice:
          right: The left frontal lobe
          wrong:
            - text: The right frontal lobe
              why: Motor pathways cross, so that would weaken her left side.
            - text: The left temporal lobe
              why: Damage there impairs understanding and leaves speech fluent, which is the reverse of her pattern.
            - text: The right side of the cervical cord
              why: That could weaken the right arm, but it lies below the pathways for the face and for language.
        steps:
          - title: Use the language problem to find the level
            text: |
              Language is a job of the cerebral cortex, so the lesion is in the brain rather than the cord.
          - title: Use the weakness to find the side
            text: |
              Each motor cortex drives the opposite side. Right-sided weakness means the left hemisphere, which usually holds language too.
          - title: Look for one region that explains both
            text: |
              Effortful speech with good understanding points to Broca's area. It lies in the frontal lobe, beside the motor cortex for the face and arm.
        takeaway: Look for the one place where all the affected pathways lie together.
      - id: split-sensory-loss
        title: Sensory losses in the legs
        skill: 3
        kind: chain
        variants:
          - {case: 'A man''s left leg is weak and cannot feel vibration. His right leg is strong but cannot feel pain or temperature. His arms and face are normal.', key: lc, level: 'The arms and face are spared, and the losses are split between the legs. That fits the cord below the arms.', motor: 'In the cord these have not crossed, so a loss in the left leg means the left side.', pain: 'Pain from the right leg has already crossed to the left of the cord, so the same lesion cuts it.'}
          - {case: 'A woman cannot feel pain or temperature in her left leg. Her right leg is weak and cannot feel vibration. Her arms and face are normal.', key: rc, level: 'Only the legs are affected, and each has lost something different. That fits the cord below the arms.', motor: 'In the cord these have not crossed, so a loss in the right leg means the right side.', pain: 'Pain from the left leg has already crossed to the right of the cord, so the same lesion cuts it.'}
          - {case: 'A man''s left leg, left arm and left lower face are weak. Vibration and pain are both dulled over the same regions. His right side is normal.', key: rb, level: 'The face is involved and every loss is on one side, so the lesion is above the medulla.', motor: 'At that level these serve the opposite side, so a loss on the left means the right hemisphere.', pain: 'Pain from the left crossed lower down, so it travels with the others on the right.'}
        prompt: |
          @{case} Which single lesion explains this?
        choice:
          pick: key
          options:
            - id: lc
              text: Left half of the thoracic cord
              why: That would take strength and vibration from the left leg, and pain from the right leg, with the arms spared.
            - id: rc
              text: Right half of the thoracic cord
              why: That would take strength and vibration from the right leg, and pain from the left leg, with the arms spared.
            - id: rb
              text: Right cerebral hemisphere
              why: All these pathways have crossed by that level, so every loss would be on the left.
            - id: lb
              text: Left cerebral hemisphere
              why: A lesion there would put all the losses on the right side and leave the left normal.
        steps:
          - title: Use the spread of the losses to find the level
            text: |
              @{level}
          - title: Use strength and vibration to find the side
            text: |
              Both pathways cross in the medulla. @{motor}
          - title: Check against the pain pathway
            text: |
              @{pain}
        takeaway: Pain lost on one side and vibration on the other points to one half of the spinal cord.
  - id: sight-and-hearing
    title: Sight and Hearing
    cards:
      - title: Light turns a current off
        text: |
          In darkness, **cGMP** holds a rod's cation channels open. The rod is depolarized and releases glutamate steadily.

          Light changes the shape of retinal in **rhodopsin**, which activates the G protein **transducin**. Transducin switches on a **phosphodiesterase** that breaks down cGMP. The channels close, the rod hyperpolarizes, and it releases less glutamate. Bipolar cells pass this change to ganglion cells, whose axons form the optic nerve.
      - title: Half of each optic nerve crosses
        text: |
          The eye's optics reverse the image, so the **nasal** (inner) half of each retina sees the outer half of that eye's field. Nasal fibers cross at the **optic chiasm**, and temporal (outer) fibers do not.

          Each **optic nerve** thus carries one whole eye. Each **optic tract**, behind the chiasm, carries the opposite half of the visual world from both eyes to the thalamus and then the cortex. A bird on your right is seen by your left hemisphere.
      - title: From air to hair cells
        text: |
          The eardrum moves three **ossicles**, which concentrate its force on the small **oval window**. Pressure is force over area, so the pressure rises enough to move the cochlear fluid. The **basilar membrane** vibrates and bends the bundles of hair cells. K⁺ enters and depolarizes them, and they release transmitter. High pitches peak at the cochlea's base, and low pitches at its apex.

          Sound applied to the skull reaches the cochlea directly. If that **bone conduction** is normal while hearing through air is poor, the fault is in the outer or middle ear.
    problems:
      - id: sound-to-nerve
        title: From a sound wave to a nerve signal
        skill: 6
        kind: recall
        prompt: |
          A tone sets the eardrum vibrating. Put the events that follow in order.
        order:
          - text: The stapes pushes on the oval window
            why: The ossicles carry the eardrum's motion to the cochlea.
          - text: A wave travels along the basilar membrane
            why: The fluid moved by the oval window displaces this membrane.
          - text: Hair bundles bend
            why: The hair cells ride on the moving membrane, so their bundles are sheared.
          - text: K⁺ flows into the hair cells
            why: Bending pulls open channels at the tips of the bundles.
          - text: Transmitter excites auditory nerve fibers
            why: Release needs the depolarization caused by potassium entry.
        steps:
          - title: Carry the vibration from air to fluid
            text: |
              The eardrum moves the ossicles. The last of them, the stapes, works like a piston in the oval window.
          - title: Follow the motion inside the cochlea
            text: |
              The fluid displaces the basilar membrane, and that bends the bundles of the hair cells on it.
          - title: Turn motion into an electrical signal
            text: |
              The bundles sit in a fluid rich in potassium, so K⁺ enters when their channels open. The depolarized cells release glutamate onto the nerve.
        takeaway: Sound remains a mechanical signal until it opens channels in the hair bundles.
      - id: middle-ear-gain
        title: The pressure gain of the middle ear
        skill: 6
        variants:
          - {A: 56, a: 3.2, L: 1.3, p: 20}
          - {A: 60, a: 3, L: 1.3, p: 5}
          - {A: 54, a: 3, L: 1.25, p: 40}
        prompt: |
          A sound presses on @{A} mm² of eardrum with a pressure of @{p} mPa. The ossicles multiply the force by @{L} and apply it to an oval window of @{a} mm². Ignoring losses, what is the pressure on the oval window?
        number:
          answer: p * A * L / a
          decimals: 0
          unit: mPa
          slips:
            - value: p * A / a
              why: That includes the change in area but leaves out the lever action of the ossicles.
            - value: p * L
              why: That includes only the lever. Most of the gain comes from applying the force to a smaller area.
        verify: near((answer * a) / (p * A), L)
        steps:
          - title: Find the force collected by the eardrum
            text: |
              Force is pressure times area, and 1 mPa on 1 mm² is 1 nN.
              $$@{p} \times @{A} = @{p * A}\ \text{nN}$$
          - title: Pass it through the ossicles
            text: |
              They act as a lever.
              $$@{L} \times @{p * A} = @{L * p * A}\ \text{nN}$$
          - title: Spread it over the oval window
            text: |
              The same force on a small area gives a high pressure.
              $$\frac{@{L * p * A}}{@{a}} = @{fix(p * A * L / a, 0)}\ \text{mPa}$$
        takeaway: The middle ear raises pressure mainly by gathering force from a large area onto a small one.
      - id: rod-without-enzyme
        title: A rod with one enzyme blocked
        skill: 5
        kind: chain
        prompt: |
          A drug stops transducin from activating phosphodiesterase in a dark-adapted rod. A light is then switched on. What is the state of the rod in the light?
        choice:
          right: Depolarized, releasing much glutamate
          wrong:
            - text: Hyperpolarized, releasing little glutamate
              why: That is the normal response to light, and it needs the enzyme to remove cGMP.
            - text: Depolarized, releasing little glutamate
              why: Depolarization keeps the calcium channels of the terminal open, so release stays high.
            - text: Hyperpolarized, releasing much glutamate
              why: The cGMP holds cation channels open, and their inward current depolarizes the rod.
        steps:
          - title: Find where the cascade is interrupted
            text: |
              Light still activates rhodopsin and transducin, but the signal goes no further. The level of cGMP stays high.
          - title: Work out the state of the channels
            text: |
              The cGMP keeps the cation channels open, so positive charge keeps entering and the rod stays depolarized.
          - title: Link the voltage to release
            text: |
              A depolarized terminal releases glutamate steadily. The rod goes on reporting darkness.
        takeaway: A photoreceptor is most active in the dark, and it signals light by releasing less transmitter.
      - id: visual-field-loss
        title: Reading a pair of visual fields
        skill: 5
        kind: chain
        variants:
          - {a: 0, ra: '90..270', b: 5, rb: '-90..90', lost: 'the left half of the left eye''s field and the right half of the right eye''s field', key: chi, ret: 'Both outer half fields fall on the nasal halves of the retinas.', where: 'The two sets of nasal fibers are together only where they cross, in the middle of the chiasm.'}
          - {a: 0, ra: '90..270', b: 5, rb: '90..270', lost: 'the left half of the field of each eye', key: rt, ret: 'The left half of the world falls on the left nasal retina and the right temporal retina.', where: 'The left nasal fibers cross to join the right temporal fibers in the right optic tract.'}
          - {a: 0, ra: '-90..90', b: 5, rb: '-90..90', lost: 'the right half of the field of each eye', key: lt, ret: 'The right half of the world falls on the right nasal retina and the left temporal retina.', where: 'The right nasal fibers cross to join the left temporal fibers in the left optic tract.'}
        prompt: |
          Each eye is tested alone. The circles show the fields as the patient sees them, with the patient's left on the left. Where is the lesion?
        figures:
          - alt: The lost regions are @{lost}.
            diagram: |
              height 150
              sector @{a},0 2 @{ra} "lost" fill blue
              sector @{b},0 2 @{rb} "lost" fill blue
              circle 0,0 2
              circle 5,0 2
              text 0,-2.6 "Left eye"
              text 5,-2.6 "Right eye"
        choice:
          pick: key
          options:
            - id: chi
              text: The middle of the chiasm
              why: That cuts only the crossing fibers, so each eye would lose its outer half field.
            - id: rt
              text: The right optic tract
              why: That tract serves the left half of the world, so both eyes would lose their left halves.
            - id: lt
              text: The left optic tract
              why: That tract serves the right half of the world, so both eyes would lose their right halves.
            - id: ln
              text: The left optic nerve
              why: An optic nerve carries one eye only, but both eyes are affected.
        steps:
          - title: Describe the loss in each eye
            text: |
              The patient cannot see @{lost}.
          - title: Convert fields to halves of the retina
            text: |
              The image is reversed. @{ret}
          - title: Find where those fibers run together
            text: |
              @{where}
        takeaway: Fibers are grouped by eye in front of the chiasm and by side of the world behind it.
      - id: read-an-audiogram
        title: Locating a hearing loss
        skill: 6
        kind: chain
        variants:
          - {air: [45, 45, 40, 40], bone: [5, 5, 5, 5], key: mid, gap: 'Bone conduction is normal, while sound through the air must be 35 to 40 dB louder.', pitch: 'The cochlea responds normally at every pitch when it is reached directly.', res: 'Sound is being lost on its way in, as happens when the ossicles cannot move freely.'}
          - {air: [10, 15, 40, 65], bone: [5, 10, 35, 60], key: base, gap: 'The two routes agree within 5 dB, so bypassing the middle ear does not help.', pitch: 'Low pitches are heard normally, and the loss grows with frequency.', res: 'The fault is in the part of the cochlea that responds to high pitches, its base.'}
          - {air: [55, 35, 15, 10], bone: [50, 30, 10, 5], key: apex, gap: 'Air and bone thresholds are within 5 dB, so the middle ear is passing sound normally.', pitch: 'High pitches are heard normally, and the loss is greatest at the lowest frequency.', res: 'The fault is in the part of the cochlea that responds to low pitches, toward its apex.'}
        prompt: |
          The chart shows how much louder than normal a tone must be for one ear to hear it, through the air and through the skull bone. Up to 20 dB counts as normal. Which fault fits best?
        figures:
          - alt: At 250, 1000, 2000 and 4000 Hz, the losses by air are @{air} dB. By bone they are @{bone} dB.
            plot: |
              categories "250" "1000" "2000" "4000" title="Frequency (Hz)"
              y 0..80 "Hearing loss (dB)" step=20
              bars @{air[1]} @{air[2]} @{air[3]} @{air[4]} "Air"
              bars @{bone[1]} @{bone[2]} @{bone[3]} @{bone[4]} "Bone"
        choice:
          pick: key
          options:
            - id: mid
              text: Ossicles that cannot move freely
              why: Bone conduction bypasses the ossicles, so it would be much better than air conduction.
            - id: base
              text: Damage toward the cochlea's base
              why: That would impair mainly the high pitches, and by both routes.
            - id: apex
              text: Damage toward the cochlea's apex
              why: That would impair mainly the low pitches, and by both routes.
            - id: nerve
              text: A completely severed auditory nerve
              why: That ear would then hear nothing at any pitch by either route.
        steps:
          - title: Compare the two routes
            text: |
              @{gap}
          - title: Look at the pattern across pitches
            text: |
              @{pitch}
          - title: Place the fault along the pathway
            text: |
              @{res}
        takeaway: A gap between air and bone conduction puts the fault before the cochlea, and pitch locates a fault within it.
