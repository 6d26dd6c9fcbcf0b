skills:
  - Follow the events from a motor nerve impulse to contraction
  - Relate a muscle's force to its sarcomere length
  - Predict force from firing rate and motor unit recruitment
  - Match fiber types and fuels to an activity
  - Trace the stretch and withdrawal reflexes
  - Tell skeletal, cardiac and smooth muscle apart by their responses
lessons:
  - id: from-nerve-to-force
    title: From Nerve to Force
    cards:
      - title: Calcium links excitation to contraction
        text: |
          A motor nerve releases acetylcholine, which depolarizes the **end plate** and starts a muscle action potential. This runs down the **T tubules**, whose voltage sensors open Ca²⁺ channels in the **sarcoplasmic reticulum** (SR).

          Calcium binds **troponin**, which moves **tropomyosin** off the binding sites on actin. Myosin heads then attach and pull.

          ATP is needed to relax as well as to pull. A head lets go of actin only when it binds a new ATP, and pumps use ATP to return calcium to the SR.
      - title: Force depends on overlap
        text: |
          **Active force** is proportional to the number of myosin heads that can reach actin. It is greatest at a middle length, and it falls in a straight line as stretch pulls the filaments apart. At very short lengths, the filaments collide and force falls too.

          Stretch also loads elastic structures such as **titin**, which give a **passive force** with no stimulation. The two forces add. A muscle that pulls with 2 N at rest and 9 N when stimulated has an active force of 7 N.
        figures:
          - alt: A sarcomere lies between two Z discs. Thin actin filaments reach in from each disc and partly overlap a central thick myosin filament.
            diagram: |
              height 120
              line 0,-1.2 0,1.2 thick
              line 10,-1.2 10,1.2 thick
              line 0,0.6 4,0.6 blue
              line 0,-0.6 4,-0.6 blue
              line 6,0.6 10,0.6 blue
              line 6,-0.6 10,-0.6 blue
              rect 2,-0.2 8,0.2 orange fill
              text 2,1.1 "actin" blue
              text 5,-1.2 "myosin" orange
              text 0,1.7 "Z"
              text 10,1.7 "Z"
    problems:
      - id: impulse-to-pull
        title: From an impulse to a pull
        skill: 1
        kind: recall
        prompt: |
          An impulse reaches the end of a motor axon. Put the events in the skeletal muscle fiber in order.
        order:
          - text: Acetylcholine opens end plate channels
            why: The transmitter carries the signal across the gap from the nerve.
          - text: An action potential enters the T tubules
            why: It is triggered by the depolarization of the end plate.
          - text: Ca²⁺ leaves the sarcoplasmic reticulum
            why: Voltage sensors in the tubules open its release channels.
          - text: Troponin shifts tropomyosin aside
            why: Troponin changes shape only once it has bound calcium.
          - text: Myosin heads pull on actin
            why: They cannot grip until their binding sites are uncovered.
        steps:
          - title: Get the signal into the fiber
            text: |
              Acetylcholine depolarizes the end plate. The resulting action potential spreads over the surface and down the T tubules.
          - title: Turn voltage into a chemical signal
            text: |
              The tubules touch the sarcoplasmic reticulum, and their depolarization releases its calcium.
          - title: Unblock the filaments
            text: |
              Calcium acts on troponin, tropomyosin moves, and the waiting myosin heads attach and pull.
        takeaway: Calcium starts skeletal contraction by uncovering actin.
      - id: force-at-long-length
        title: Force from a stretched sarcomere
        skill: 2
        variants:
          - {L: 2.55, F: 4}
          - {L: 3.25, F: 6}
          - {L: 2.76, F: 3}
        let:
          f: (3.6 - L) / 1.4
        prompt: |
          The graph shows the active force of a frog muscle fiber, whose maximum is @{F} mN. What active force does it develop at a sarcomere length of @{L} µm?
        figures:
          - alt: Force rises to a plateau of 100% between 2.0 and 2.2 µm, and then falls in a straight line to zero at 3.6 µm.
            plot: |
              x 1..4 "Sarcomere length (µm)" step=0.5
              y 0..125 "Active force (%)" step=25
              line 1.3,0 1.65,80 2,100 2.2,100 3.6,0
              point 2.2,100 "2.2 µm" above-right
              point 3.6,0 "3.6 µm" above-right
        number:
          answer: F * f
          decimals: 1
          unit: mN
          slips:
            - value: F * (1 - f)
              why: That is the force lost by stretching, not the force that remains.
            - value: F * L / 2.2
              why: That treats the fiber as a spring. Active force falls with stretch, since fewer heads can reach actin.
        verify: near(2.2 + 1.4 * (1 - answer / F), L)
        steps:
          - title: Find the range over which overlap is lost
            text: |
              Every head can reach actin at 2.2 µm, and none can at 3.6 µm. Overlap falls steadily across those 1.4 µm.
          - title: Find the fraction of heads still in reach
            text: |
              Measure back from the length with no overlap.
              $$\frac{3.6 - @{L}}{1.4} = @{fix(f, 2)}$$
          - title: Scale the maximum force
            text: |
              Each head that can attach adds the same pull.
              $$@{fix(f, 2)} \times @{F} = @{fix(F * f, 1)}\ \text{mN}$$
        takeaway: Beyond the best length, active force falls in proportion to the overlap that is lost.
      - id: fiber-without-atp
        title: A fiber that runs out of ATP
        skill: 1
        prompt: |
          A muscle fiber with its membranes removed is contracting in a bath of Ca²⁺ and ATP. All the ATP is washed out, and after that the Ca²⁺ is removed too. What state is the fiber left in?
        choice:
          right: Stiff, with myosin locked onto actin
          wrong:
            - text: Limp, since myosin cannot attach to actin
              why: A head needs fresh ATP to let go of actin, not to stay on it.
            - text: Limp, since tropomyosin covers the actin
              why: Tropomyosin prevents new attachments, but it cannot pry off heads that are already bound.
            - text: Stiff, with myosin still cycling on actin
              why: Every cycle uses one ATP, so cycling has stopped.
        steps:
          - title: Find the point in the cycle that needs a new ATP
            text: |
              After its power stroke, a myosin head stays bound until ATP attaches to it.
          - title: Let each head run on to that point
            text: |
              Calcium is still present as the ATP goes, so the heads attach, pull once and stop there.
          - title: Ask whether removing calcium frees them
            text: |
              Calcium controls access to actin, not release from it. The filaments stay locked together, as they do in rigor mortis.
        takeaway: Relaxation needs ATP, because only ATP releases myosin from actin.
      - id: best-length-from-table
        title: Active force hidden in a total
        skill: 2
        kind: chain
        variants:
          - {p: [0, 2, 8, 19], t: [11, 18, 20, 25]}
          - {p: [0, 3, 12, 26], t: [17, 27, 30, 35]}
          - {p: [0, 1, 6, 15], t: [9, 13, 15, 19]}
        prompt: |
          A muscle is held at four lengths. Its force is measured at rest and during maximal stimulation.

          | Length | At rest | Stimulated |
          |---|---|---|
          | 40 mm | @{p[1]} N | @{t[1]} N |
          | 50 mm | @{p[2]} N | @{t[2]} N |
          | 60 mm | @{p[3]} N | @{t[3]} N |
          | 70 mm | @{p[4]} N | @{t[4]} N |

          What is the greatest force that its **cross-bridges** produce in these trials?
        number:
          answer: t[2] - p[2]
          unit: N
          slips:
            - value: t[4]
              why: That is the largest total, but most of it comes from stretched elastic tissue.
            - value: t[4] - p[4]
              why: That is the active force where the total is largest. Overlap is better at a shorter length.
            - value: t[2]
              why: That is the right length, but the reading still includes the passive force.
        verify: answer == max(t - p)
        steps:
          - title: Decide what each column measures
            text: |
              At rest, only elastic structures pull. During stimulation, the cross-bridges add their force to that.
          - title: Remove the passive part at each length
            text: |
              From shortest to longest, the differences are @{t[1] - p[1]}, @{t[2] - p[2]}, @{t[3] - p[3]} and @{t[4] - p[4]} N.
          - title: Pick the length with the best overlap
            text: |
              The active force peaks at 50 mm, although the total keeps rising.
              $$@{t[2]} - @{p[2]} = @{t[2] - p[2]}\ \text{N}$$
        takeaway: Subtract the passive force before judging how well a muscle contracts at a given length.
      - id: locate-the-paralysis
        title: Where a paralyzing drug acts
        skill: 1
        kind: chain
        variants:
          - {obs: 'Stimulating the nerve gives no muscle action potential and no force. Stimulating the muscle directly gives a normal twitch.', key: nmj, works: 'A direct stimulus gives a full twitch, so the muscle''s action potential, calcium release and filaments all work.', fails: 'The nerve cannot start an action potential in the muscle.', res: 'the junction, where acetylcholine acts'}
          - {obs: 'Stimulating the nerve gives a normal muscle action potential, but no rise in cytosolic Ca²⁺ and no force. Injected Ca²⁺ gives normal force.', key: sr, works: 'The muscle fires, so the junction works. Injected calcium gives force, so the filaments work.', fails: 'The action potential does not raise the calcium level.', res: 'the release of calcium from the SR'}
          - {obs: 'Stimulating the nerve gives a normal muscle action potential and a normal rise in cytosolic Ca²⁺, but almost no force.', key: xb, works: 'The muscle fires and its calcium rises, so the junction, the membrane and the SR all work.', fails: 'Calcium is present but produces no pull.', res: 'the filaments themselves'}
        prompt: |
          A drug paralyzes an isolated nerve and skeletal muscle. @{obs}

          Which of these could be the drug's target?
        choice:
          pick: key
          options:
            - id: nmj
              text: Acetylcholine receptors
              why: The nerve still triggers a muscle action potential, so the end plate is responding.
            - id: na
              text: The muscle's Na⁺ channels
              why: Without them the muscle could not fire, yet the results show that it can.
            - id: sr
              text: The SR's Ca²⁺ release channels
              why: The results show that a muscle action potential can still release calcium.
            - id: xb
              text: The myosin heads
              why: Blocked myosin would prevent force however the fiber was activated, but one test gave normal force.
        steps:
          - title: List the stages that are shown to work
            text: |
              @{works}
          - title: Find the earliest stage that fails
            text: |
              @{fails}
          - title: Place the block between them
            text: |
              Of the targets offered, the only one left is at @{res}.
        takeaway: A block lies after the last event that still happens and before the first that does not.
  - id: grading-and-fueling
    title: Grading and Fueling Force
    cards:
      - title: Two ways to pull harder
        text: |
          A **motor unit** is one motor neuron with all its fibers. Units are **recruited** from smallest to largest, and the early ones stay active as later ones join.

          Each unit also pulls harder when it fires faster. A twitch far outlasts its action potential, so another can begin before the fiber has relaxed. Calcium stays high and the twitches **sum**. At high rates they fuse into a smooth **tetanus**.

          A twitch that lasts 200 ms starts to sum above $1000/200 = 5$ stimuli per second.
      - title: Fast fuel runs out first
        text: |
          A fiber stores ATP for only a few seconds of hard work. **Phosphocreatine** remakes it fastest, one ATP for each molecule, but is soon spent. **Anaerobic glycolysis** leads in all-out efforts of about half a minute. **Oxidation** supplies longer efforts, burning mostly carbohydrate when the work is hard and mostly fat when it is light.

          **Slow oxidative** fibers are rich in mitochondria, myoglobin and capillaries. They give long twitches, resist fatigue and form the small units. **Fast glycolytic** fibers are thick, pale and powerful, but they tire quickly.
    problems:
      - id: fuel-for-the-effort
        title: The main fuel for four efforts
        skill: 4
        prompt: |
          Match each activity to the process that remakes the largest share of the ATP used.
        match:
          - left: One maximal lift lasting 2 s
            right: Splitting phosphocreatine
            why: A single reaction supplies ATP at once, and the effort ends before the store does.
          - left: An all-out 30 s sprint
            right: Anaerobic glycolysis
            why: It outlasts the phosphocreatine and needs more power than oxidation can give.
          - left: A hard 10 km race
            right: Oxidizing carbohydrate
            why: It must be aerobic to last, and carbohydrate yields ATP faster than fat.
          - left: A slow three-hour walk while fasting
            right: Oxidizing fat
            why: The demand is low enough for the slowest and largest fuel supply.
        steps:
          - title: Rank the supplies by how fast they give ATP
            text: |
              Phosphocreatine is fastest, followed by glycolysis, carbohydrate oxidation and fat oxidation. Their capacities run in the opposite order.
          - title: Assign the two brief efforts
            text: |
              Both need more power than oxygen delivery allows. The lift fits within the phosphocreatine store, but the sprint does not.
          - title: Separate the long efforts by intensity
            text: |
              Racing needs the higher rate of carbohydrate oxidation. Slow walking can run mostly on fat.
        takeaway: The faster a source supplies ATP, the sooner it is used up.
      - id: recruit-for-a-load
        title: How many motor units a load needs
        skill: 3
        kind: chain
        variants:
          - {ns: 60, fs: 0.05, nm: 30, fm: 0.2, fl: 0.5, F: 12}
          - {ns: 50, fs: 0.04, nm: 40, fm: 0.15, fl: 0.4, F: 12}
          - {ns: 80, fs: 0.05, nm: 20, fm: 0.25, fl: 0.75, F: 15}
        let:
          got: ns * fs + nm * fm
          nl: round((F - got) / fl)
        prompt: |
          A hand muscle has three sizes of motor unit. Assume that each active unit gives the force listed and that the forces add.

          | Size | Number | Force each |
          |---|---|---|
          | Large | 40 | @{fl} N |
          | Medium | @{nm} | @{fm} N |
          | Small | @{ns} | @{fs} N |

          With the normal order of recruitment, how many units are active when it holds @{F} N?
        number:
          answer: ns + nm + nl
          slips:
            - value: round(F / fl)
              why: That uses the fewest units possible, but the nervous system recruits the small ones before the large.
            - value: nl
              why: That counts only the large units. The small and medium ones stay active as these join.
        verify: 'near(sumOf(f(k) = k <= ns ? fs : (k <= ns + nm ? fm : fl), 1, answer), F)'
        steps:
          - title: Start with the units that reach threshold most easily
            text: |
              Small motor neurons are recruited before larger ones. All the small units together give
              $$@{ns} \times @{fs} = @{ns * fs}\ \text{N}$$
          - title: Add the next size
            text: |
              That is not enough, so the medium units join them.
              $$@{ns * fs} + @{nm} \times @{fm} = @{got}\ \text{N}$$
          - title: Make up the rest and count
            text: |
              The remaining @{F - got} N takes $@{F - got}/@{fl} = @{nl}$ large units.
              $$@{ns} + @{nm} + @{nl} = @{ns + nm + nl}$$
        takeaway: Recruiting small units first gives fine steps of force when the load is light.
      - id: why-force-builds
        title: Why rapid stimuli give more force
        skill: 3
        prompt: |
          A **single** skeletal muscle fiber, held at a fixed length, is given one stimulus and later a rapid train of identical stimuli. Why does the train produce more force?
        figures:
          - alt: One stimulus gives a twitch of relative force 1. Six stimuli 30 ms apart give a rippling force that climbs to more than twice that.
            plot: |
              x 0..500 "Time (ms)" step=100
              y 0..3 "Relative force" step=1
              curve 20,0 45,1 85,0.4 150,0 blue
              line 150,0 200,0 blue
              curve 200,0 223,1 232,0.92 252,1.7 262,1.55 282,2.1 292,1.92 312,2.3 322,2.1 342,2.4 352,2.18 372,2.42 420,0.9 490,0 blue
              text 60,1.3 "one"
              text 320,2.75 "train"
        choice:
          right: Cytosolic Ca²⁺ stays high for longer
          wrong:
            - text: More motor units are being recruited
              why: Recruitment adds fibers, but this experiment has only one.
            - text: The action potentials add up in height
              why: Each action potential is all-or-none, and it is over long before the next one.
            - text: Each myosin head makes a larger stroke
              why: The stroke of a head is fixed. What changes is how many heads are attached.
        steps:
          - title: Rule out what cannot vary in one fiber
            text: |
              There are no other fibers to recruit, and each stimulus gives the same brief action potential.
          - title: Ask why a single twitch is weak
            text: |
              Calcium is pumped away before the cross-bridges have had time to build their full force.
          - title: See what repeated release changes
            text: |
              Each new stimulus tops up the calcium before the fiber relaxes. Actin stays uncovered, and the force builds on what remains.
        takeaway: Contractions can sum although action potentials cannot.
      - id: phosphocreatine-time
        title: How long phosphocreatine lasts
        skill: 4
        kind: chain
        variants:
          - {pc: 20, use: 3, gly: 0.4, ox: 0.2}
          - {pc: 18, use: 3.6, gly: 0.5, ox: 0.3}
          - {pc: 21, use: 3.2, gly: 0.5, ox: 0.2}
        let:
          gap: use - 3 * gly - ox
        prompt: |
          Each kilogram of a sprinter's muscle holds @{pc} mmol of phosphocreatine and uses @{use} mmol of ATP per second.

          Each second, its mitochondria supply @{ox} mmol of ATP, and glycolysis uses @{gly} mmol of glucose units from glycogen, at 3 ATP each. If these rates and the ATP level stay constant, how long does the phosphocreatine last?
        number:
          answer: pc / gap
          decimals: 1
          unit: s
          slips:
            - value: pc / use
              why: That has phosphocreatine meet the whole demand, but the other two sources run at the same time.
            - value: pc / (use - gly - ox)
              why: That counts one ATP for each glucose unit instead of three.
        verify: near(pc + 3 * gly * answer + ox * answer, use * answer)
        steps:
          - title: Add up the ATP from the other sources
            text: |
              Glycolysis and oxidation work alongside phosphocreatine. In mmol each second, they give
              $$3 \times @{gly} + @{ox} = @{3 * gly + ox}$$
          - title: Find the shortfall
            text: |
              ATP stays level only if phosphocreatine covers the rest.
              $$@{use} - @{3 * gly + ox} = @{gap}$$
          - title: Divide the store by the rate at which it is drawn
            text: |
              Each phosphocreatine remakes one ATP.
              $$t = \frac{@{pc}}{@{gap}} = @{fix(pc / gap, 1)}\ \text{s}$$
        takeaway: The energy systems overlap, and phosphocreatine covers whatever the others cannot yet supply.
      - id: two-units-fatigue
        title: Two motor units in a fatigue test
        skill: 4
        kind: chain
        prompt: |
          Two motor units from one muscle are stimulated in repeated bursts for four minutes. Compared with unit P, what else is most likely true of unit Q?
        figures:
          - alt: Unit P starts at 600 mN and falls below 100 mN within two minutes. Unit Q holds about 120 mN throughout.
            plot: |
              x 0..4 "Time (min)" step=1
              y 0..700 "Force (mN)" step=100
              fn 30+570/(1+(x/1.1)^4) "P" at=1
              line 0,120 4,115 "Q" dashed at=3.3
        choice:
          right: Its twitches fuse at a lower firing rate
          wrong:
            - text: It is recruited later in a rising effort
              why: Weak, fatigue-resistant units have small motor neurons, which are recruited earliest.
            - text: Its fibers contain fewer mitochondria
              why: Low force does not mean low aerobic capacity. Holding force for minutes takes many mitochondria.
            - text: It makes more lactate for each ATP used
              why: Heavy reliance on anaerobic glycolysis goes with rapid fatigue, as in unit P.
        steps:
          - title: Classify the units from their force and endurance
            text: |
              P is strong and tires within two minutes, so it is fast glycolytic. Q is weak and tireless, so it is slow oxidative.
          - title: Recall the twitch of that fiber type
            text: |
              Slow fibers cycle their cross-bridges and remove calcium more slowly, so each twitch of Q lasts longer.
          - title: Link twitch length to summation
            text: |
              Long twitches overlap even when the stimuli are far apart. Q therefore reaches a smooth tetanus at a lower rate.
        takeaway: Slow units give a smooth, lasting force at low firing rates, which suits them to posture.
  - id: reflexes-and-muscle-types
    title: Reflexes and Muscle Types
    cards:
      - title: Two spinal reflexes
        text: |
          In the **stretch reflex**, a muscle spindle's sensory fiber enters by the **dorsal root** and directly excites motor neurons of the same muscle. Their axons leave by the **ventral root**. An interneuron inhibits the opposing muscle. The brain normally damps this loop, so reflexes become brisk in the weeks after its descending pathways are cut.

          In the **withdrawal reflex**, pain acts through interneurons to excite the limb's flexors and inhibit its extensors. The opposite limb does the reverse, to take the body's weight.
      - title: Three kinds of muscle
        text: |
          **Skeletal** muscle needs its nerve. Voltage alone releases its stored calcium, and its brief action potential lets twitches sum.

          **Cardiac** muscle is driven by pacemaker cells through gap junctions. Calcium must enter from outside to trigger release from the SR. Its action potential, and so its refractory period, lasts almost as long as its twitch.

          **Smooth** muscle has no striations or troponin. Calcium, much of it from outside, binds **calmodulin** and activates **myosin light-chain kinase**. It contracts slowly and can hold force cheaply.
    problems:
      - id: stepping-on-a-tack
        title: Both legs after a sharp step
        skill: 5
        prompt: |
          A standing man puts his **left** foot on a tack. The hamstrings flex the knee, and the quadriceps extend it. Which muscles do his spinal reflexes excite?
        choice:
          right: Left hamstrings and right quadriceps
          wrong:
            - text: Left hamstrings and right hamstrings
              why: Bending both knees would lift the hurt foot but drop him to the floor.
            - text: Left quadriceps and right hamstrings
              why: That would push the hurt foot onto the tack and fold the supporting leg.
            - text: Left hamstrings and left quadriceps
              why: Contracting both would stiffen the knee. The opposing muscle is inhibited so that the leg can bend.
        steps:
          - title: Decide what the injured leg must do
            text: |
              It has to leave the ground. Interneurons excite its flexors, the left hamstrings, and inhibit its quadriceps.
          - title: Decide what the other leg must do
            text: |
              It suddenly carries all the weight, so its knee must stay straight.
          - title: Follow the signal across the cord
            text: |
              Crossing interneurons produce the opposite pattern on the right, exciting the quadriceps.
        takeaway: A withdrawal reflex flexes the hurt limb and extends the opposite one.
      - id: three-unknown-strips
        title: Identifying three strips of muscle
        skill: 6
        prompt: |
          Three muscle samples, one of each type, are stimulated directly. Each is tested briefly in a Ca²⁺-free bath, and separately with an inhibitor of myosin light-chain kinase (MLCK).

          | Sample | No Ca²⁺ outside | MLCK blocked |
          |---|---|---|
          | P | fails | contracts |
          | Q | fails | fails |
          | R | contracts | contracts |

          Match each sample to its source.
        match:
          - left: Sample P
            right: Wall of a ventricle
            why: It needs calcium entry as a trigger, but it is switched on through troponin.
          - left: Sample Q
            right: Wall of an arteriole
            why: Only smooth muscle must have its myosin phosphorylated in order to contract.
          - left: Sample R
            right: Diaphragm
            why: Skeletal muscle releases its stored calcium in response to voltage alone.
        steps:
          - title: Name the muscle type in each source
            text: |
              The ventricle is cardiac and the arteriole is smooth. The diaphragm is skeletal, although it usually works without conscious effort.
          - title: Use the kinase inhibitor
            text: |
              Both striated types are controlled by troponin, so they still contract. Q fails and must be smooth.
          - title: Use the calcium-free bath
            text: |
              Of the other two, only cardiac muscle needs calcium entry to open its SR channels. P is cardiac, which leaves R as skeletal.
        takeaway: The muscle types differ in where their calcium comes from and in what it binds.
      - id: reflex-latency
        title: Time spent inside the spinal cord
        skill: 5
        kind: chain
        variants:
          - {d: 0.6, vs: 60, vm: 50, T: 25.8, o: 3}
          - {d: 0.9, vs: 60, vm: 50, T: 37, o: 3}
          - {d: 0.66, vs: 66, vm: 55, T: 25.2, o: 2.5}
        let:
          ts: 1000 * d / vs
          tm: 1000 * d / vm
        prompt: |
          A leg muscle fires @{T} ms after its tendon is tapped. The nerve path between muscle and cord is @{d} m each way. Sensory fibers conduct at @{vs} m/s and motor fibers at @{vm} m/s. The spindle and the neuromuscular junction together take @{o} ms.

          How long does the signal spend crossing synapses in the cord?
        number:
          answer: T - ts - tm - o
          decimals: 1
          unit: ms
          slips:
            - value: T - ts - o
              why: That allows for the trip to the cord but not for the trip back along the motor axon.
            - value: T - ts - tm
              why: That still includes the time taken at the spindle and the neuromuscular junction.
        verify: near((T - answer - o) / 1000 * vs * vm / (vs + vm), d)
        steps:
          - title: Time the journey along each nerve fiber
            text: |
              Time is distance over speed, and a second is 1000 ms.
              $$t_\text{in} = \frac{1000 \times @{d}}{@{vs}} = @{ts}\ \text{ms}$$
              $$t_\text{out} = \frac{1000 \times @{d}}{@{vm}} = @{tm}\ \text{ms}$$
          - title: Subtract everything outside the cord
            text: |
              What is left of the total is the central delay.
              $$@{T} - @{ts} - @{tm} - @{o} = @{fix(T - ts - tm - o, 1)}\ \text{ms}$$
          - title: Interpret the delay
            text: |
              A chemical synapse takes roughly 0.5 to 1 ms. This fits a sensory fiber that contacts the motor neuron directly.
        takeaway: Nearly all the delay of a stretch reflex is conduction, since it crosses just one synapse in the cord.
      - id: calcium-channel-blocker
        title: One drug and three muscles
        skill: 6
        kind: chain
        prompt: |
          A drug reduces the flow of Ca²⁺ into muscle cells through the channels in their surface membranes. It does not affect nerves, or the ability of any channel to sense voltage. Which effects are expected?
        choice:
          right: Weaker heartbeat, wider arterioles, normal grip
          wrong:
            - text: Weaker heartbeat, wider arterioles, weaker grip
              why: Skeletal muscle needs calcium, but it gets it from its own SR without any having to enter.
            - text: Normal heartbeat, wider arterioles, normal grip
              why: Cardiac muscle has an SR too, but it opens only in response to calcium coming in from outside.
            - text: Weaker heartbeat, narrower arterioles, normal grip
              why: Arterioles are narrowed by contraction of their smooth muscle. With less calcium, that muscle relaxes.
        steps:
          - title: Ask what releases stored calcium in each striated muscle
            text: |
              In skeletal muscle, the voltage sensor pulls the SR channel open directly, so grip is spared. In the heart, entering calcium is the trigger, so each beat weakens.
          - title: Consider the smooth muscle
            text: |
              Its steady tone depends on calcium entry. Less calcium means less active kinase and fewer working myosin heads.
          - title: Turn that into a change in the vessel
            text: |
              The muscle circles the arteriole, so relaxing it lets the vessel widen.
        takeaway: Cardiac and smooth muscle depend on calcium entry, while a skeletal twitch does not.
      - id: reflex-and-strength
        title: What a knee jerk reveals
        skill: 5
        kind: chain
        variants:
          - {obs: 'She straightens the knee with normal strength, but the knee jerk is absent and she cannot sense the position of the joint.', key: dor, vol: 'Normal strength shows that the descending pathway, motor neurons and muscle all work.', arc: 'The loop is broken although its motor half works.', res: 'The break is on the sensory side, which also explains the lost position sense.'}
          - {obs: 'The quadriceps is weak, limp and badly wasted, and the knee jerk is absent. Sensation is normal.', key: ven, vol: 'Weakness means a fault somewhere between the brain and the muscle.', arc: 'The loop is broken too, although normal sensation shows that its sensory half works.', res: 'The motor axons are the one part shared by voluntary and reflex movement.'}
          - {obs: 'The leg is weak and stiff, with little wasting, and the knee jerk is much stronger than normal.', key: des, vol: 'Weakness means that commands are not getting from the brain to the muscle.', arc: 'A strong jerk shows that the sensory fibers, motor neurons and muscle all work.', res: 'The fault is above the loop, which has been freed from its usual restraint.'}
        prompt: |
          A patient is examined three months after an injury. @{obs}

          Which structure is damaged?
        choice:
          pick: key
          options:
            - id: dor
              text: The dorsal roots serving the thigh
              why: These are sensory. Cutting them removes sensation and the reflex but does not cause this weakness.
            - id: ven
              text: The ventral roots serving the thigh
              why: Losing the motor axons would remove both strength and the reflex, and one of those is preserved.
            - id: des
              text: The motor tracts coming from the brain
              why: The reflex loop does not pass through the brain, so by now the jerk would be brisk rather than absent.
            - id: cer
              text: The cerebellum on the same side
              why: Cerebellar damage makes movement clumsy, without marked weakness or a loss of sensation.
        steps:
          - title: Use her strength to test the motor pathway
            text: |
              @{vol}
          - title: Use the jerk to test the spinal loop
            text: |
              @{arc}
          - title: Find the part that fits both results
            text: |
              @{res}
        takeaway: A lost reflex puts the fault within the loop, and an exaggerated one puts it above.
