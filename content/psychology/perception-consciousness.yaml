skills:
  - Use Weber's law
  - Trace the pathways for sight and hearing
  - Identify grouping principles and depth cues
  - Predict the effects of divided attention
  - Identify the stages of sleep
  - Classify psychoactive drugs
lessons:
  - id: sensing
    title: Sensing the World
    cards:
      - title: Noticing a difference
        text: |
          The **just-noticeable difference** is the smallest change that you can reliably detect. **Weber's law** says that it is a constant fraction of the starting amount.

          If you can just tell 10 candles from 11, the fraction is one tenth. Starting from 100 candles, you would need 10 more to notice.
      - title: From energy to signals
        text: |
          Receptors turn energy into neural signals, which is called **transduction**. Light passes through the **cornea** and then the **lens** to the retina. There, **cones** give color and cluster at the center, while **rods** work in dim light and lie around it.

          In the ear, the eardrum and tiny bones pass vibrations to hair cells in the **cochlea**. Both senses reach the cortex through the **thalamus**.
    problems:
      - id: heavier-bag
        title: A noticeably heavier bag
        skill: 1
        variants:
          - {a: 200, d: 10, b: 800}
          - {a: 100, d: 4, b: 1500}
          - {a: 500, d: 15, b: 2000}
        prompt: |
          A person can just tell @{a} g from @{a + d} g. By Weber's law, what is the lightest bag that will feel heavier than one of @{b} g?
        number:
          answer: b + b * d / a
          unit: g
          slips:
            - value: b + d
              why: The change needed grows with the starting weight.
            - value: b * d / a
              why: That is the amount to add, not the new weight.
        verify: near(answer / b, (a + d) / a)
        steps:
          - title: Find this person's Weber fraction
            text: |
              It is $@{d}/@{a} = @{d / a}$.
          - title: Apply it to the new starting weight
            text: |
              The change must be $@{d / a} \times @{b} = @{b * d / a}$ g.
          - title: Add the change
            text: |
              The heavier bag must weigh @{b + b * d / a} g.
        takeaway: The senses respond to proportions rather than to fixed amounts.
      - id: easiest-change
        title: Changes in brightness
        skill: 1
        prompt: |
          Each change is in the intensity of a light. Use Weber's law to order them from hardest to easiest to notice.
        order:
          - text: From 1,000 to 1,030
            why: It is a rise of 3%.
          - text: From 100 to 108
            why: It is a rise of 8%.
          - text: From 400 to 460
            why: It is a rise of 15%.
          - text: From 20 to 25
            why: It is a rise of 25%.
        steps:
          - title: Decide what makes a change noticeable
            text: |
              It is the size of the change relative to where it starts.
          - title: Work out each proportion
            text: |
              We have 30 in 1,000, then 8 in 100, then 60 in 400, then 5 in 20.
          - title: Rank the percentages
            text: |
              They are 3%, 8%, 15% and 25%, so the smallest raw change is the easiest to see.
        takeaway: Divide each change by its starting value before comparing.
      - id: steps-of-sweetness
        title: Steps of sweetness
        skill: 1
        kind: chain
        variants:
          - {s: 50, k: 20}
          - {s: 64, k: 25}
          - {s: 100, k: 10}
        let:
          r: 1 + k / 100
        prompt: |
          A taster's Weber fraction for sugar is @{k}%. The first of four drinks has @{s} g per liter, and each later one is just noticeably sweeter than the one before. How much sugar is in the fourth?
        number:
          answer: s * r^3
          decimals: 1
          unit: g/L
          slips:
            - value: s * (1 + 3 * k / 100)
              why: Each step is a fraction of the previous drink, not of the first.
        verify: near(answer, iterate(f(x) = x + x * k / 100, s, 3))
        steps:
          - title: Turn the fraction into a multiplier
            text: |
              Each drink must have @{r} times the sugar of the last.
          - title: Build the middle drinks
            text: |
              They have @{s * r} and @{s * r^2} g per liter.
          - title: Take the last step
            text: |
              The fourth has $@{s * r^2} \times @{r} = @{s * r^3}$ g per liter.
        takeaway: Steps that are equally noticeable grow larger and larger in physical size.
      - id: path-of-a-signal
        title: From the world to the cortex
        skill: 2
        variants:
          - {what: a sound, a: Eardrum, b: Middle-ear bones, c: Hair cells, d: Auditory cortex, prep: 'The eardrum vibrates, and the middle-ear bones pass that motion inward.'}
          - {what: a flash of light, a: Cornea, b: Lens, c: Rods and cones, d: Visual cortex, prep: 'Light is bent by the cornea at the front of the eye, and then focused by the lens.'}
        prompt: |
          Order the structures that handle @{what}, from the outside inward.
        order:
          - text: '@{a}'
            why: The energy meets this structure before the others.
          - text: '@{b}'
            why: Here it is still physical energy, on its way to the receptors.
          - text: '@{c}'
            why: These turn it into a neural signal.
          - text: Thalamus
            why: It relays signals that come from the receptors.
          - text: '@{d}'
            why: It receives what the thalamus sends.
        steps:
          - title: Start with the parts that only carry energy
            text: |
              @{prep}
          - title: Find where transduction happens
            text: |
              @{c} convert that energy into neural signals.
          - title: Follow the signals into the brain
            text: |
              They pass through the thalamus before reaching the cortex.
        takeaway: A sense organ gathers energy, receptors convert it, and the brain interprets it.
      - id: faint-star
        title: A star that vanishes
        skill: 2
        kind: chain
        prompt: |
          On a dark night, a faint star disappears when you look straight at it, and returns when you look slightly aside. Why?
        choice:
          right: The center of the retina lacks rods
          wrong:
            - text: The center of the retina lacks cones
              why: Cones are packed most densely there.
            - text: The blind spot is at the center of gaze
              why: It lies off to one side, or you could not read.
            - text: The pupil closes when you look straight
              why: A faint star has almost no effect on the pupil.
        steps:
          - title: Decide which receptors can detect the star
            text: |
              Its light is too weak for cones, so it needs rods.
          - title: Find where a direct look puts its image
            text: |
              It lands on the very center of the retina, which has only cones.
          - title: See what looking aside changes
            text: |
              The image moves onto an area that is rich in rods.
        takeaway: Central vision is best for detail, and off-center vision is best for dim light.
  - id: organizing-and-attending
    title: Organizing and Attending
    cards:
      - title: Groups and depth
        text: |
          We group things that are near each other (**proximity**), look alike (**similarity**) or move together (**common fate**), and we fill gaps in outlines (**closure**). These six dots look like three pairs.

          For depth, **retinal disparity** compares the two eyes' views. Overlap, relative size, distant haze and converging lines (**linear perspective**) need only one eye. So does **motion parallax**, in which nearer objects shift more as you move.
        figures:
          - alt: Six dots in a row are spaced as three close pairs.
            graph: |
              graph {
                layout=neato; node [shape=point, width=0.14]
                a [pos="0,0!"]; b [pos="0.25,0!"]; c [pos="1,0!"]; d [pos="1.25,0!"]; f [pos="2,0!"]; g [pos="2.25,0!"]
              }
      - title: Attention is limited
        text: |
          People often miss an unexpected object in plain view while they concentrate on something else. This is **inattentional blindness**. It is more likely when the task is hard, or when the object is unlike what they are watching for.

          **Change blindness** is missing a difference between two views that are separated by an interruption.
    problems:
      - id: rows-of-shapes
        title: A grid of shapes
        skill: 3
        prompt: |
          Most people see this evenly spaced grid as rows rather than columns. Which principle explains that?
        figures:
          - alt: An evenly spaced grid has a row of four filled circles, a row of four empty squares and another row of four filled circles.
            graph: |
              graph {
                layout=neato; node [label="", shape=circle, style=filled, width=0.22, height=0.22, fixedsize=true]
                a [pos="0,0!"]; b [pos="0.5,0!"]; c [pos="1,0!"]; d [pos="1.5,0!"]
                f [pos="0,1!"]; g [pos="0.5,1!"]; h [pos="1,1!"]; j [pos="1.5,1!"]
                node [shape=square, style=solid]
                k [pos="0,0.5!"]; l [pos="0.5,0.5!"]; m [pos="1,0.5!"]; n [pos="1.5,0.5!"]
              }
        choice:
          right: Similarity
          wrong:
            - text: Proximity
              why: The gaps are the same across and down.
            - text: Closure
              why: There is no broken outline to complete.
            - text: Common fate
              why: Nothing is moving.
        steps:
          - title: Check whether spacing favors rows
            text: |
              Each shape is equally far from its neighbors in both directions, so it does not.
          - title: Find what does differ between the directions
            text: |
              Along a row the shapes match, and down a column they alternate.
          - title: Name that kind of grouping
            text: |
              Putting like with like is grouping by similarity.
        takeaway: To identify a grouping principle, find the one feature that separates the groups.
      - id: cues-in-a-painting
        title: Depth in a painting
        skill: 3
        prompt: |
          Match each detail of a painting to the depth cue that it uses.
        match:
          - left: A barn hides part of a tree
            right: Overlap
            why: The object that blocks the other is nearer.
          - left: The edges of a road draw together
            right: Linear perspective
            why: Parallel lines seem to meet in the distance.
          - left: One cow is drawn half as tall as another
            right: Relative size
            why: Of two similar objects, the smaller image seems further away.
          - left: The furthest hills are pale and bluish
            right: Atmospheric haze
            why: More air lies in front of distant things.
        steps:
          - title: Find the details that compare two objects
            text: |
              The barn covers the tree, which is overlap. The cows differ only in image size.
          - title: Find the one that uses lines
            text: |
              We assume that the road keeps its width, so narrowing reads as distance.
            figures:
              - alt: The two edges of a road start far apart at the bottom and meet at the horizon.
                plot: |
                  x 0..10 hidden
                  y 0..5 hidden
                  axes height=100 nogrid
                  hline 4 "Horizon"
                  polygon 2,0 8,0 5,4 fill
                  line 5,0 5,4 dashed white
          - title: Find the one that uses color
            text: |
              Air scatters light, so fading suggests haze over a long distance.
        takeaway: A flat picture suggests depth with the cues that work for a single eye.
      - id: one-eye-depth
        title: Judging depth with one eye
        skill: 3
        kind: chain
        prompt: |
          With one eye covered, you must judge which of two thin, separate wires is nearer. Their thicknesses are unknown, their ends are hidden, and the background is blank. What would help most?
        choice:
          right: Moving your head from side to side
          wrong:
            - text: Holding still to use retinal disparity
              why: Disparity needs a view from each eye.
            - text: Choosing the one that looks thicker
              why: It might really be thicker, rather than nearer.
            - text: Checking which one overlaps the other now
              why: They are separate, so neither hides the other.
        steps:
          - title: Remove the cue that needs two eyes
            text: |
              Covering one eye takes away retinal disparity.
          - title: Remove the cues that this scene lacks
            text: |
              There is no overlap, no known size and no perspective.
          - title: Find a cue that you can create
            text: |
              When you move, the nearer wire shifts more across your view. This is motion parallax.
        takeaway: Moving one eye gives two viewpoints in turn, much as two eyes give them at once.
      - id: who-misses-it
        title: An unexpected shape
        skill: 4
        kind: chain
        variants:
          - {ask: least, key: hw, load: 'The hard task leaves the least attention to spare.', like: 'Someone tracking white shapes is filtering out black ones.'}
          - {ask: most, key: eb, load: 'The easy task leaves the most attention to spare.', like: 'Someone tracking black shapes is already tuned to that color.'}
        prompt: |
          Viewers track some shapes in a moving display of black and white ones. An unexpected **black** cross drifts through. Which viewers are **@{ask}** likely to notice it?
        choice:
          pick: key
          options:
            - id: hw
              text: Those tracking five white shapes
              why: Both their heavy load and their color work against noticing.
            - id: eb
              text: Those tracking two black shapes
              why: Both their light load and their color favor noticing.
            - id: hb
              text: Those tracking five black shapes
              why: Their color helps but their load hurts, so they fall in between.
            - id: ew
              text: Those tracking two white shapes
              why: Their load helps but their color hurts, so they fall in between.
        steps:
          - title: Compare the demands of the tasks
            text: |
              @{load}
          - title: Compare the cross with what is being watched
            text: |
              @{like}
          - title: Find the group in which both factors agree
            text: |
              That group is the @{ask} likely to notice, though the cross is equally visible to everyone.
        takeaway: Noticing depends on spare attention and on what you are looking for.
      - id: extra-braking-distance
        title: A call while driving
        skill: 4
        kind: chain
        variants:
          - {v: 72, a: 900, b: 1150}
          - {v: 108, a: 850, b: 1050}
          - {v: 54, a: 950, b: 1250}
        prompt: |
          In a simulator, a driver takes @{a} ms to react to brake lights, or @{b} ms during a hands-free call. At @{v} km/h, how much further does the car travel before the driver reacts during a call?
        number:
          answer: round(v / 3.6 * (b - a) / 1000, 6)
          unit: m
          slips:
            - value: v / 3.6 * b / 1000
              why: That is the whole reaction distance, not the extra part.
        verify: near(answer / 1000 / v * 3600000, b - a)
        steps:
          - title: Find the cost of dividing attention
            text: |
              The call adds @{b - a} ms, or @{(b - a) / 1000} s, though the driver's eyes stay on the road.
          - title: Convert the speed
            text: |
              The car covers $@{v}/3.6 = @{v / 3.6}$ meters each second.
          - title: Find the distance covered in the delay
            text: |
              It is $@{v / 3.6} \times @{(b - a) / 1000} = @{v / 3.6 * (b - a) / 1000}$ m.
        takeaway: Freeing the hands does not free the attention.
  - id: sleep-and-drugs
    title: Sleep and Drugs
    cards:
      - title: A night of sleep
        text: |
          Sleep cycles about every 90 minutes. **N1** is a brief drift into sleep, and **N2** has quick bursts of brain waves called spindles. **N3** has large, slow waves and comes mostly early in the night.

          In **REM** sleep, the brain looks awake, the eyes dart and the muscles are limp. Its periods lengthen toward morning.
      - title: Families of drugs
        text: |
          **Stimulants**, such as caffeine, raise arousal. **Depressants**, such as alcohol, slow the nervous system. **Opioids** relieve pain, shrink the pupils and slow breathing, and **hallucinogens** distort perception.

          With repeated use, the brain may push back against a drug. That brings **tolerance**, and **withdrawal** symptoms that are roughly the opposite of its effects.
    problems:
      - id: stage-from-recordings
        title: Reading a sleep recording
        skill: 5
        variants:
          - {rec: 'fast, low brain waves, darting eyes and almost no muscle tone', key: rem, waves: 'Fast, low waves could mean either waking or REM.', rest: 'Limp muscles rule out waking, so this is REM.'}
          - {rec: 'large, slow brain waves, still eyes and some muscle tone', key: n3, waves: 'Large, slow waves mean that many neurons are firing in step.', rest: 'Still eyes and remaining tone fit deep non-REM sleep, so this is N3.'}
          - {rec: 'moderate brain waves with brief rapid bursts, still eyes and some muscle tone', key: n2, waves: 'Brief rapid bursts are sleep spindles.', rest: 'The eyes and muscles fit non-REM sleep, and spindles without large slow waves mark N2.'}
        prompt: |
          A sleep lab records @{rec}. Which stage is this?
        choice:
          pick: key
          options:
            - id: rem
              text: REM
              why: That stage has moving eyes and limp muscles.
            - id: n3
              text: N3
              why: That stage is dominated by large, slow waves.
            - id: n2
              text: N2
              why: That stage is marked by spindles on moderate waves.
            - id: n1
              text: N1
              why: That stage has slowly rolling eyes, some muscle tone and no spindles.
        steps:
          - title: Start with the brain waves
            text: |
              @{waves}
          - title: Confirm with the eyes and muscles
            text: |
              @{rest}
          - title: Rule out the lightest stage
            text: |
              N1 does not have spindles, large slow waves or fully limp muscles. This recording has one of those signs.
        takeaway: A sleep stage is identified from brain waves, eyes and muscles together.
      - id: rem-lost
        title: An early alarm
        skill: 5
        kind: chain
        variants:
          - {m: [5, 15, 20, 25, 35]}
          - {m: [10, 15, 20, 30, 45]}
          - {m: [5, 10, 20, 25, 40]}
        prompt: |
          The chart shows a sleeper's usual REM time in five 90-minute cycles. One morning, an alarm cuts off the last cycle. What percent of the usual REM sleep is lost?
        figures:
          - alt: The five cycles hold @{m} minutes of REM.
            plot: |
              categories "1" "2" "3" "4" "5" title="Cycle"
              y 0..50 "REM (min)" step=10
              bars @{m[1]} @{m[2]} @{m[3]} @{m[4]} @{m[5]} values
        number:
          answer: 100 * m[5] / sum(m)
          unit: '%'
          slips:
            - value: 20
              why: That is the share of total sleep lost, but REM is not spread evenly.
        verify: near((1 - answer / 100) * sum(m), m[1] + m[2] + m[3] + m[4])
        steps:
          - title: Total the REM in a full night
            text: |
              The five bars add up to @{sum(m)} minutes.
          - title: Find the share in the missing cycle
            text: |
              It is $@{m[5]}/@{sum(m)} = @{100 * m[5] / sum(m)}\%$.
          - title: Compare it with the sleep lost
            text: |
              Only 20% of the night was cut, but it was the part richest in REM.
        takeaway: Cutting the end off a night costs a large share of its REM sleep.
      - id: sleepwalking-stage
        title: A child who walks at night
        skill: 5
        prompt: |
          An hour after falling asleep, a child walks down the hall. She is very hard to wake, and reports no dream. The sketch shows her brain waves just beforehand. From which stage did this most likely arise?
        figures:
          - alt: The trace has about one wave a second, measuring roughly 150 microvolts from trough to peak.
            plot: |
              x 0..7 "Time (s)" ticks=0,1,2,3,4,5
              y 0..240 "Voltage" bare
              axes height=120
              fn 120 + 70sin(6.3x) + 18sin(3.7x + 1) + 6sin(27x) on=0..5
              arrow 5.4,45 5.4,195 both gray
              text 6.25,120 "150 μV"
        choice:
          right: Deep N3 sleep
          wrong:
            - text: REM sleep
              why: The muscles are normally limp then, and dreams are vivid.
            - text: Light N1 sleep
              why: People are woken from it very easily.
            - text: Relaxed waking
              why: She would respond at once when spoken to.
        steps:
          - title: Use the fact that she can move
            text: |
              Normal REM sleep switches off the large muscles, so it is unlikely.
          - title: Use the trace and the time of night
            text: |
              The waves are large and slow, about one a second. Such sleep is most plentiful in the first cycles of the night.
          - title: Use how hard she is to wake
            text: |
              That also points to the deepest stage, N3.
        takeaway: Sleepwalking comes from deep non-REM sleep, not from acting out a REM dream.
      - id: drug-families
        title: Four sets of effects
        skill: 6
        prompt: |
          Match each set of effects to the family of drugs that it best fits.
        match:
          - left: Wakefulness, fast pulse, little appetite
            right: Stimulant
            why: Arousal is raised throughout the body.
          - left: Slurred speech, poor balance, less restraint
            right: Depressant
            why: Many brain systems are slowed together.
          - left: Pain relief, tiny pupils, slow breathing
            right: Opioid
            why: It acts on the body's own pain-control receptors.
          - left: Shifting patterns and a warped sense of time
            right: Hallucinogen
            why: Its main effect is on perception.
        steps:
          - title: Ask whether arousal or perception changes most
            text: |
              Shifting patterns mark a hallucinogen, and heightened arousal marks a stimulant.
          - title: Look more closely at the two that slow a person down
            text: |
              Strong pain relief with tiny pupils is typical of an opioid.
          - title: Place the last set
            text: |
              General clumsiness and lost restraint fit a depressant.
        takeaway: Classify a drug by its main effect on the nervous system.
      - id: predict-withdrawal
        title: Predicting withdrawal
        skill: 6
        kind: chain
        variants:
          - {drug: a stimulant, key: low, does: raises arousal, adapt: turning its own arousal down, res: tiredness and low mood}
          - {drug: a depressant, key: high, does: damps neural activity, adapt: becoming more excitable, res: 'anxiety, tremor and sleeplessness, which can be dangerous and needs medical care'}
        prompt: |
          After months of heavy daily use of @{drug}, a person stops suddenly. What is most likely over the next few days?
        choice:
          pick: key
          options:
            - id: low
              text: Heavy fatigue and extra sleep
              why: That resembles the drug's own effect, and withdrawal runs the other way.
            - id: high
              text: Tremor and a racing pulse
              why: That resembles taking the drug, not going without it.
            - id: same
              text: An immediate return to normal
              why: The brain's adjustments take time to reverse.
            - id: more
              text: A steady rise in tolerance
              why: Tolerance fades when use stops.
        steps:
          - title: Recall the drug's direct effect
            text: |
              This kind of drug @{does}.
          - title: Work out how the brain compensates
            text: |
              Over months, it offsets the drug by @{adapt}.
          - title: Remove the drug and keep the compensation
            text: |
              The result is @{res}.
        takeaway: Tolerance and withdrawal are two sides of the same adaptation.
