skills:
  - Predict how the weather and the stomata affect water loss from a plant
  - Follow sugar through the phloem from a source to a sink
  - Trace the events from pollination to a sprouting seed
  - Predict how light and auxin make a shoot bend
  - Compare how endotherms and ectotherms spend energy
  - Infer where an animal lives from how it breathes and excretes
lessons:
  - id: water-and-sugar
    title: Moving Water and Sugar
    cards:
      - title: Leaves pull water up
        text: |
          A leaf takes in CO₂ through pores called **stomata**, and water vapor escapes through the same pores. This loss, **transpiration**, pulls water up from the roots through the **xylem**.

          Its rate depends on two things. One is how drying the air is: warmth, low humidity and wind all speed it up. The other is how wide the stomata are. In most plants they open in the light, and close in the dark or when the plant runs short of water.
      - title: Sugar goes from source to sink
        text: |
          The **phloem** carries sugar from a **source**, which makes or releases it, to a **sink**, which uses or stores it. Loading sugar at the source draws in water and raises the pressure, which pushes the sap toward the sink, up or down.

          An organ's role can change. A young leaf is a sink until it can feed itself. In a tree, the phloem is the inner layer of the bark, and the xylem is the wood beneath.
        figures:
          - alt: A mature leaf, the source, sends sugar both up to a growing bud and down to a root.
            graph: |
              digraph {
                layout=neato; node [shape=box]
                a [label="Mature leaf\n(source)", pos="0,0!"]
                b [label="Bud (sink)", pos="2,0.45!"]; c [label="Root (sink)", pos="2,-0.45!"]
                a -> b; a -> c
              }
    problems:
      - id: rank-the-weather
        title: One plant in four conditions
        skill: 1
        prompt: |
          A well-watered bean plant is kept at 25 °C under each of these conditions in turn. Order them by its rate of transpiration, **slowest** first.
        order:
          - text: Dark, humid and still
            why: The stomata are closed, and the air takes up little water.
          - text: Lit, humid and still
            why: Light opens the stomata, but moist air still slows the loss.
          - text: Lit, dry and still
            why: Drier air makes vapor diffuse faster through the open pores.
          - text: Lit, dry and breezy
            why: Moving air sweeps away the moist layer that collects beside the leaf.
        steps:
          - title: Ask whether the pores are open
            text: |
              A bean closes its stomata in the dark, so it loses least water then.
          - title: Compare the air outside the open pores
            text: |
              The inside of a leaf is almost saturated with vapor. The drier the air, the bigger the difference, and the faster water diffuses out.
          - title: Add the effect of moving air
            text: |
              In still air, escaped vapor lingers around the leaf. A breeze replaces it with dry air, which gives the fastest loss.
        takeaway: Transpiration is fastest when stomata are open and the air beside the leaf is dry.
      - id: potato-seasons
        title: Sugar in a potato plant
        skill: 2
        variants:
          - {when: 'In spring, a buried potato tuber sends up a pale shoot that has not yet reached the light.', key: up, src: 'The shoot cannot photosynthesize yet. The tuber is turning its starch into sugar, so it is the source.', snk: 'The growing shoot uses that sugar, so it is the sink.', dir: upward}
          - {when: 'In late summer, a potato plant has full-grown leaves, and new tubers are swelling underground.', key: down, src: 'The full-grown leaves make more sugar than they use, so they are the source.', snk: 'The swelling tubers are storing it as starch, so they are the sink.', dir: downward}
        prompt: |
          @{when} How does most of the sugar in the stem move?
        choice:
          pick: key
          options:
            - id: up
              text: Upward, in the phloem
              why: The tubers are filling, not emptying, so sugar is moving toward them.
            - id: down
              text: Downward, in the phloem
              why: Phloem does not always run downward. This shoot has no light, so it has no sugar to export.
            - id: xup
              text: Upward, in the xylem
              why: The xylem does run upward, but in this plant it carries water and minerals.
            - id: xdown
              text: Downward, in the xylem
              why: Xylem sap moves up from the roots, and it is not the route for sugar.
        steps:
          - title: Find the organ that is releasing sugar
            text: |
              @{src}
          - title: Find the organ that is taking it up
            text: |
              @{snk}
          - title: Connect the two
            text: |
              Sugar travels in the phloem from source to sink, which here is @{dir}.
        takeaway: Phloem sap flows toward whichever organ is using or storing sugar at the time.
      - id: greased-leaves
        title: Which side of a leaf loses water
        skill: 1
        kind: chain
        variants:
          - {none: 110, top: 90, both: 10}
          - {none: 140, top: 110, both: 20}
          - {none: 215, top: 195, both: 15}
        let:
          low: top - both
          tot: none - both
        prompt: |
          Three matching leafy shoots hang in the same air. Grease, which water cannot cross, is spread on some of their leaf surfaces. The stems are left bare.

          | Surfaces greased | Water lost (mg) |
          |---|---|
          | Neither | @{none} |
          | Upper only | @{top} |
          | Upper and lower | @{both} |

          In the ungreased shoot, what percentage of the water lost **from the leaves** goes through their lower surfaces?
        number:
          answer: 100 * low / tot
          unit: '%'
          slips:
            - value: 100 * top / none
              why: That includes the @{both} mg that escapes from the stem, which is lost even when the leaves are sealed.
            - value: 100 * (none - top) / tot
              why: That is the loss that greasing the upper surfaces prevents, so it is their share.
        verify: near(none - (1 - answer / 100) * (none - both), top)
        steps:
          - title: Find the loss that is not from the leaves
            text: |
              With both surfaces sealed, @{both} mg still escapes from the stem. So the leaves of the ungreased shoot lose $@{none} - @{both} = @{tot}$ mg.
          - title: Isolate the lower surfaces
            text: |
              With the upper surfaces sealed, water leaves only by the lower ones and the stem. The lower ones lose $@{top} - @{both} = @{low}$ mg.
          - title: Express that as a share
            text: |
              Divide by the loss from both surfaces.
              $$\frac{@{low}}{@{tot}} = @{100 * low / tot}\%$$
              Most of this plant's stomata must be on the undersides of its leaves.
        takeaway: A leaf loses most of its water through the surface that has most of its stomata.
      - id: ringed-branch
        title: Fruit on a ringed branch
        skill: 2
        kind: chain
        variants:
          - {lx: 8.6, where: 'beyond the outer ring, with fruit R', key: PR, fed: R, starved: Q}
          - {lx: 5.4, where: 'between the two rings, with fruit Q', key: PQ, fed: Q, starved: R}
        prompt: |
          A grower cuts two complete rings of bark from one branch of a leafy apple tree, leaving the wood unharmed. She removes all of that branch's leaves except the cluster shown. Which of its young fruits, P, Q and R, will keep receiving sugar from leaves?
        figures:
          - alt: A branch leaves the trunk and bears fruit P, then a ring, fruit Q, a second ring and fruit R. Its only leaves are @{where}.
            diagram: |
              height 140
              rect 0,-1.8 0.9,2.2 gray fill
              text 0.45,2.7 "Trunk"
              rect 0.9,0 3.3,0.5 gray fill
              rect 3.8,0 6.5,0.5 gray fill
              rect 7,0 9.6,0.5 gray fill
              rect 3.3,0.13 3.8,0.37 orange fill
              rect 6.5,0.13 7,0.37 orange fill
              text 3.55,-0.5 "Ring"
              text 6.75,-0.5 "Ring"
              line 2,0 2,-0.7
              circle 2,-1.2 0.5 "P" red fill
              line 5.15,0 5.15,-0.7
              circle 5.15,-1.2 0.5 "Q" red fill
              line 8.4,0 8.4,-0.7
              circle 8.4,-1.2 0.5 "R" red fill
              ellipse @{lx - 0.4},1.1 0.7 0.27 angle=125 green fill
              ellipse @{lx + 0.4},1.1 0.7 0.27 angle=55 green fill
              text @{lx},2.2 "Leaves"
        choice:
          pick: key
          options:
            - id: PR
              text: P and R only
              why: R has no leaves on its side of the outer ring, while Q shares its stretch of bark with the cluster.
            - id: PQ
              text: P and Q only
              why: Q lies between two rings with no leaves, while R shares its stretch of bark with the cluster.
            - id: P
              text: P only
              why: Sugar need not come from the trunk. The cluster of leaves can supply @{fed} directly.
            - id: all
              text: P, Q and R
              why: The wood still brings water to all three, but sugar travels in the bark and cannot reach @{starved}.
        steps:
          - title: Decide what a ring interrupts
            text: |
              Removing bark removes the phloem, so sugar cannot pass a ring in either direction. Water still moves through the wood.
          - title: List the sources
            text: |
              There are two: the rest of the tree's leaves, by way of the trunk, and the cluster on this branch.
          - title: Look for an unbroken path to each fruit
            text: |
              P is joined to the trunk, and @{fed} to the cluster. Every path from a source to @{starved} crosses a ring.
        takeaway: A sink is fed only if unbroken phloem joins it to a source.
      - id: midday-dip
        title: Two plants on a hot day
        skill: 1
        kind: chain
        prompt: |
          Two similar sunflowers stand side by side on a hot, cloudless day. One is in moist soil and the other in drier soil. The graph shows their transpiration. What is most likely happening in the leaves of the plant in **drier** soil at hour 13, compared with hour 9?
        figures:
          - alt: In moist soil, transpiration rises to a single peak of 9 units at hour 13. In drier soil it reaches 4 at hour 9, dips to 1.5 at hour 13 and recovers a little by hour 16.
            plot: |
              x 5..21 "Hour of the day" ticks=5,9,13,17,21
              y 0..10 "Transpiration" step=2
              axes height=150
              curve 5,0.3 9,5 13,9 17,5.5 21,0.4 "Moist" at=16
              curve 5,0.3 9,4 13,1.5 16.5,2.6 21,0.3 "Drier" dashed at=13 above
        choice:
          right: Stomata are narrower, and less CO₂ is entering
          wrong:
            - text: Stomata are narrower, and more CO₂ is entering
              why: Water and CO₂ use the same pores, so a leaf cannot restrict one and admit more of the other.
            - text: Stomata are wider, and the leaf is being cooled more
              why: Wider pores in hotter air would raise the loss of water, and the graph shows it falling.
            - text: Stomata are unchanged, and the air is less drying
              why: The plant beside it is in the same air and is losing water faster than ever.
        steps:
          - title: Use the well-watered plant to judge the weather
            text: |
              Its loss peaks at hour 13, so the air is most drying then.
          - title: Explain a fall in spite of that
            text: |
              The other plant loses less than it did at hour 9. Its roots cannot keep up, and it has narrowed its stomata.
          - title: Work out the cost
            text: |
              CO₂ enters by those same pores. Saving water slows its photosynthesis in the brightest part of the day.
        takeaway: Closing stomata saves water at the price of carbon dioxide.
  - id: seeds-and-shoots
    title: Seeds and Shoots
    cards:
      - title: From pollen to seedling
        text: |
          In **pollination**, a pollen grain lands on a flower's stigma. It grows a tube down to one **ovule** and delivers two sperm. One fertilizes the egg, making the embryo. The other joins a cell with two nuclei, making the **endosperm**, a food store with three sets of chromosomes.

          Each ovule becomes a **seed**, and the ovary around them becomes the fruit. The seed dries and waits. It **germinates** when it takes up water: the embryo signals for stored starch to be digested, and the root breaks out.
      - title: Shoots bend toward light
        text: |
          The **tip** of a grass shoot senses light and releases the hormone **auxin**, which moves down and makes the cells below grow longer. Auxin can diffuse through a jelly such as agar, but not through foil or glass.

          Light from one side sends more auxin down the **shaded** side. That side lengthens more, so the shoot curves toward the light. Equal auxin on both sides gives straight growth, and no auxin gives almost none.
        figures:
          - alt: Light comes from the left. A shoot curves to the left, and its longer right side is marked as having more auxin.
            diagram: |
              height 130
              ground 2,0 7,0
              curve 4,0 4,1.4 3.7,2.4 3,3.1 green thick
              curve 4.8,0 4.8,1.5 4.4,2.8 3.5,3.7 green thick
              curve 3,3.1 2.95,3.65 3.5,3.7 green thick
              arrow 0,3.3 2.2,3.3 "Light" orange mid above
              text 5,2.2 "More auxin" right
    problems:
      - id: pollen-to-root
        title: From one flower to a seedling
        skill: 3
        kind: recall
        prompt: |
          A bee visits a squash flower, and the next spring a seedling appears. Put the events between them in order.
        order:
          - text: Pollen sticks to the stigma
            why: The bee delivers pollen only to the outside of the female parts.
          - text: A tube grows down to an ovule
            why: It sprouts from the grain that has landed.
          - text: A sperm fuses with the egg
            why: The sperm cannot swim, so they arrive through the tube.
          - text: The ovule hardens into a dry seed
            why: Only a fertilized ovule develops an embryo and a seed coat.
          - text: Water swells the resting embryo
            why: The dry seed stays inactive until it is soaked.
          - text: A root breaks through the coat
            why: Its cells can expand only once they have taken up water.
        steps:
          - title: Bring the sperm to the egg
            text: |
              Pollination leaves the grain on the stigma, some distance from the ovule. A pollen tube bridges that gap before fertilization.
          - title: Package the embryo
            text: |
              The fertilized ovule stores food, forms a coat and dries out, which lets it last through the winter.
          - title: Restart its growth
            text: |
              Water reactivates the embryo, and its root emerges.
        takeaway: Pollination, fertilization and germination are separate events, and each depends on the one before.
      - id: capped-seedlings
        title: A seedling lit from one side
        skill: 4
        variants:
          - {tr: 'Its tip is covered with a cap of foil.', key: up, tip: 'The tip is still attached, so auxin flows down and the shoot grows.', see: 'The foil keeps light from the tip, so the auxin is shared equally.', res: 'Both sides lengthen alike, and the shoot grows straight.'}
          - {tr: 'A flexible black sleeve covers all of it except the tip.', key: to, tip: 'The tip is still attached, so auxin flows down and the shoot grows.', see: 'The tip is exposed, so it sends more auxin down the shaded side.', res: 'The shaded side lengthens more, even under the sleeve, and the shoot bends toward the light.'}
          - {tr: 'Its tip is cut off, then put back on top of a piece of foil that covers the stump.', key: stop, tip: 'The tip still makes auxin, but auxin cannot cross foil, so none reaches the cells below.', see: 'The tip can sense the light, but has no way to pass the message on.', res: 'With no auxin on either side, the shoot hardly lengthens or bends.'}
        prompt: |
          An oat seedling is lit from one side only. @{tr} What does it do over the next few hours?
        choice:
          pick: key
          options:
            - id: to
              text: It grows and bends toward the light
              why: '@{key == "up" ? "The bending region is lit, but it is the tip that senses direction, and the tip is in the dark." : "The tip senses the light, but its auxin cannot pass through the foil."}'
            - id: up
              text: It grows straight up at a normal rate
              why: '@{key == "to" ? "The cells that bend do not need to be lit. They respond to auxin from the exposed tip." : "Straight growth also needs auxin, and the foil cuts off the supply."}'
            - id: stop
              text: It hardly grows or bends at all
              why: Covering part of a shoot does not stop its tip from sending auxin down inside it.
            - id: away
              text: It grows and bends away from the light
              why: That would need more auxin on the lit side, and nothing here puts it there.
        steps:
          - title: Ask whether auxin reaches the growing cells
            text: |
              @{tip}
          - title: Ask whether the light can make it uneven
            text: |
              @{see}
          - title: Compare the growth of the two sides
            text: |
              @{res}
        takeaway: The tip senses the light, and auxin carries its message to the cells that bend.
      - id: seeds-in-a-pod
        title: Counting what made a fruit
        skill: 3
        kind: chain
        variants:
          - {ov: 40, p: 60, f: 50}
          - {ov: 24, p: 80, f: 40}
          - {ov: 50, p: 140, f: 25}
        let:
          t: p * f / 100
          s: min(t, ov)
        prompt: |
          A flower's ovary holds @{ov} ovules. Of the @{p} pollen grains that land on its stigma, @{f}% grow a tube into the ovary. Each tube enters an unfertilized ovule if one is left, and every ovule that is entered becomes a normal seed. How many **sperm** take part in making the seeds?
        number:
          answer: 2 * s
          slips:
            - value: s
              why: That is the number of seeds. Each needs one sperm for its embryo and another for its endosperm.
            - value: 2 * max(t, ov)
              why: '@{t < ov ? "That fertilizes every ovule, but there are too few pollen tubes." : "That uses every pollen tube, but there are too few ovules."}'
        verify: 'answer == sumOf(f(x) = 100 * x <= p * f ? 2 : 0, 1, ov)'
        steps:
          - title: Count the tubes that reach the ovary
            text: |
              Landing on the stigma is not enough. Only $@{p} \times @{f / 100} = @{t}$ grains deliver their sperm.
          - title: Pair tubes with ovules
            text: |
              Each seed takes one tube and one ovule. With @{t} tubes and @{ov} ovules, there are @{s} seeds.
          - title: Count the fertilizations in each seed
            text: |
              One sperm makes the embryo and a second makes the endosperm.
              $$2 \times @{s} = @{2 * s}$$
        takeaway: Each seed of a flowering plant comes from one ovule, one pollen grain and two sperm.
      - id: agar-blocks
        title: Two blocks on a cut shoot
        skill: 4
        kind: chain
        variants:
          - {l: Lit, r: Shaded, key: left, more: right}
          - {l: Shaded, r: Lit, key: right, more: left}
        prompt: |
          A cut shoot tip stands on two agar blocks, which are kept apart by foil. It is lit from one side, so that one block lies under its lit half and one under its shaded half. The blocks are then placed as shown on another shoot, whose own tip has been removed. This shoot is kept in **darkness**. What does it do?
        figures:
          - alt: Two blocks sit side by side on an upright, cut shoot. The left one is labeled @{l} and the right one @{r}.
            diagram: |
              height 140
              ground -1,0 5,0
              rect 0.6,0 3.4,3 "Shoot" green fill
              rect -0.2,3 2,4 "@{l}" blue
              rect 2,3 4.2,4 "@{r}" blue
              text -2,1.5 "Left"
              text 6,1.5 "Right"
        choice:
          pick: key
          options:
            - id: left
              text: It bends to the left
              why: The left side gets more auxin, but the side that lengthens more becomes the outside of the curve.
            - id: right
              text: It bends to the right
              why: The right side gets more auxin, and a side that grows longer pushes the top away from itself.
            - id: up
              text: It grows straight up
              why: Light is needed only to make the auxin uneven, and the blocks already hold unequal amounts.
            - id: none
              text: It does not grow at all
              why: It has no tip, but the blocks supply the auxin that a tip would.
        steps:
          - title: Work out what each block collected
            text: |
              The lit tip moved auxin toward its shaded half, so the block from that half holds more.
          - title: Follow the auxin into the second shoot
            text: |
              That block is on the @{more}, so the cells on the @{more} lengthen more. They need no light to respond.
          - title: Turn unequal growth into a curve
            text: |
              The longer side forms the outside of the bend, so the top leans to the @{key}.
        takeaway: A shoot bends away from the side that has more auxin, with or without light.
      - id: half-seeds
        title: What starts a seed's food supply
        skill: 3
        kind: chain
        prompt: |
          Barley grains are cut so that some pieces have an embryo and others have only endosperm. Gibberellin is a hormone that barley embryos can make.

          | Piece | Given | Starch digested |
          |---|---|---|
          | With embryo | Nothing | No |
          | With embryo | Water | Yes |
          | No embryo | Water | No |
          | No embryo | Water, gibberellin | Yes |

          Which sequence do the results support for a grain that has been soaked?
        choice:
          right: The embryo sends a hormone, and the endosperm releases enzymes
          wrong:
            - text: The endosperm sends a hormone, and the embryo releases enzymes
              why: Pieces with no embryo digest their starch when given the hormone, so the enzymes do not need to come from the embryo.
            - text: Water activates the endosperm's enzymes, and the sugar wakes the embryo
              why: Then water alone would work on the pieces with no embryo, and it does not.
            - text: The embryo starts to photosynthesize, and its sugar digests the starch
              why: Starch is digested by enzymes, not by sugar, and here it is digested with no embryo at all.
        steps:
          - title: Compare the two pieces given only water
            text: |
              Starch is digested only when the embryo is present, so the soaked embryo supplies something that is needed.
          - title: See what can stand in for the embryo
            text: |
              Gibberellin replaces it completely. The embryo's part is therefore to send a signal.
          - title: Locate the enzymes
            text: |
              The last pieces have nothing but endosperm, so that tissue must supply the enzymes. The sugar that they release feeds the seedling until it reaches light.
        takeaway: In germination, water wakes the embryo, and the embryo calls up its stored food.
  - id: animals-and-habitats
    title: Animals and Their Habitats
    cards:
      - title: The price of a warm body
        text: |
          An **endotherm**, such as a bird or mammal, keeps a steady body temperature with heat from its own respiration. The colder the air, the more fuel it burns. An **ectotherm**, such as a lizard, takes its temperature from its surroundings, so in the cold it slows down and burns less.

          Food energy that is absorbed is either respired or built into new tissue. An animal that absorbs 200 kJ and respires 150 kJ has $200 - 150 = 50$ kJ for growth. Endotherms respire nearly all of theirs.
      - title: Surfaces for breathing
        text: |
          Oxygen can enter a body only across a thin, moist surface. Feathery **gills** work in water, but collapse and dry out in air. Thin, bare **skin** works in water or in damp places.

          Animals of dry land keep the moist surface inside, as **lungs** or as the air tubes of insects, and cover the outside with a waterproof layer.
      - title: Wastes and water
        text: |
          Breaking down protein leaves toxic **ammonia**, which needs a great deal of water to wash it away. Land animals spend energy to turn it into safer **urea**, or into **uric acid**, a paste that takes almost no water.

          Water also moves by osmosis, toward the saltier side. A bony fish's blood is saltier than a river but less salty than the sea. Its kidneys and gills must undo whatever its surroundings do: an animal that keeps gaining water has to keep getting rid of it.
    problems:
      - id: four-habitats
        title: Four animals and their homes
        skill: 6
        prompt: |
          Match each animal's features to its most likely way of life.
        match:
          - left: Feathery gills, excretes ammonia
            right: Always under water
            why: Gills need water to support them, and ammonia needs water to dilute it.
          - left: Breathes by its skin, excretes urea
            right: On a damp forest floor
            why: Urea suits life out of water, but the skin must stay moist.
          - left: Lungs, dry scales, excretes uric acid
            right: On desert sand
            why: All three features cut the loss of water.
          - left: Lungs, blubber, stores extra O₂
            right: Diving in a cold sea
            why: An air breather must carry its oxygen with it under water.
        steps:
          - title: Look for breathing surfaces that are exposed
            text: |
              Gills and bare skin both dry out easily, so those two animals need wet surroundings.
          - title: Use the wastes to separate those two
            text: |
              Ammonia is safe only with unlimited water. Urea can be stored, which suits an animal on damp land.
          - title: Compare the two animals with lungs
            text: |
              Scales and uric acid save water, as a desert requires. Blubber and a store of oxygen suit long dives in cold water.
        takeaway: How an animal breathes and excretes shows how much water it can afford to lose.
      - id: body-temperature-lines
        title: Two animals as the air changes
        skill: 5
        kind: chain
        variants:
          - {a: 25, b: 10, key: pu, p: 'The gap between its body and the air widens, so it loses heat faster and must burn more fuel.', q: 'Its body cools to about 10 °C, so its reactions slow and it burns less.'}
          - {a: 10, b: 25, key: qu, p: 'The gap between its body and the air narrows, so it loses heat more slowly and can burn less fuel.', q: 'Its body warms to about 25 °C, so its reactions speed up and it burns more.'}
        prompt: |
          The graph shows the body temperatures of two small, resting animals. The air goes from @{a} °C to @{b} °C. How does each animal's use of energy change?
        figures:
          - alt: As the air warms from 5 to 35 °C, the body of P stays at 38 °C, while the body of Q rises from 5 to 35 °C.
            plot: |
              x 5..35 "Air temperature (°C)" step=5
              y 0..50 "Body temperature (°C)" step=10
              axes height=140
              line 5,38 35,38 "P" at=15 above
              line 5,5 35,35 "Q" dashed at=20 below
        choice:
          pick: key
          options:
            - id: pu
              text: P uses more, and Q uses less
              why: That is what happens when the air cools. Here it warms.
            - id: qu
              text: P uses less, and Q uses more
              why: That is what happens when the air warms. Here it cools.
            - id: flat
              text: 'P uses the same, and Q uses @{b > a ? "more" : "less"}'
              why: A steady body temperature does not mean a steady cost. P must replace whatever heat it loses to the air.
            - id: both
              text: 'Both of them use @{b > a ? "more" : "less"}'
              why: That treats both as ectotherms, but the temperature of P's cells does not follow the air.
        steps:
          - title: Identify each animal from its line
            text: |
              P stays at 38 °C whatever the air does, so it is an endotherm. Q matches the air, so it is an ectotherm.
          - title: Work out the endotherm's heating bill
            text: |
              @{p}
          - title: Work out the ectotherm's pace
            text: |
              @{q}
        takeaway: Cool air makes an endotherm burn more fuel and an ectotherm burn less.
      - id: days-on-one-meal
        title: How long one meal lasts
        skill: 5
        variants:
          - {E: 1200, w: 300, k: 12}
          - {E: 900, w: 180, k: 15}
          - {E: 750, w: 250, k: 10}
        prompt: |
          A weasel uses @{w} kJ of energy a day, which is @{k} times as much as a snake of the same mass. Each absorbs @{E} kJ from its prey. How many days **longer** does this energy last the snake than the weasel?
        number:
          answer: E / w * (k - 1)
          unit: days
          slips:
            - value: E / w * k
              why: That is the snake's whole time. The weasel's @{E / w} days must be taken off.
            - value: E / (w - w / k)
              why: That divides by the difference in daily use. Find each animal's time before subtracting.
        verify: near(integrate(use(t) = w / k, 0, answer + E / w), E)
        steps:
          - title: Find the ectotherm's daily use
            text: |
              The snake does not heat its own body, and needs only $@{w}/@{k} = @{w / k}$ kJ a day.
          - title: See how long the energy lasts each animal
            text: |
              The weasel gets $@{E}/@{w} = @{E / w}$ days from it, and the snake gets $@{E}/@{w / k} = @{E / w * k}$.
          - title: Compare the two times
            text: |
              The snake can wait $@{E / w * k} - @{E / w} = @{E / w * (k - 1)}$ days longer before it needs more.
        takeaway: An ectotherm's low running cost lets it live where meals are rare.
      - id: fish-from-where
        title: A fish with no label
        skill: 6
        kind: chain
        variants:
          - {dr: Almost never, ur: 'Plentiful, very dilute', key: fin, wat: 'It hardly drinks, yet it passes a lot of urine. Water must be entering by osmosis.', env: 'Water moves toward the saltier side, so its blood is saltier than its surroundings. It lives in fresh water.', salt: 'Salt leaks out into such dilute water, so its gills must pump salt in.'}
          - {dr: Constantly, ur: 'Very scanty', key: sout, wat: 'It drinks all the time, yet it passes little urine. Water must be leaving by osmosis.', env: 'Water moves toward the saltier side, so its surroundings are saltier than its blood. It lives in the sea.', salt: 'It swallows salt with every drink, so its gills must pump salt out.'}
        prompt: |
          A healthy bony fish is studied in the water in which it normally lives.

          | Feature | Observation |
          |---|---|
          | Drinks | @{dr} |
          | Urine | @{ur} |
          | Body mass | Steady |

          Where does it live, and which way do its gills pump salt?
        choice:
          pick: key
          options:
            - id: fin
              text: In fresh water, pumping salt in
              why: A freshwater fish is flooded by osmosis, so it has no need to drink and makes plenty of urine.
            - id: fout
              text: In fresh water, pumping salt out
              why: A fish in fresh water already loses salt by diffusion. Pumping out more would make that worse.
            - id: sout
              text: In the sea, pumping salt out
              why: A bony fish in the sea loses water by osmosis, so it must drink and cannot afford much urine.
            - id: sin
              text: In the sea, pumping salt in
              why: A fish in the sea already gains too much salt. Its pumps must work against that gain.
        steps:
          - title: Balance the fish's water
            text: |
              Its mass is steady, so its gains equal its losses. @{wat}
          - title: Infer the surroundings
            text: |
              @{env}
          - title: Balance its salt
            text: |
              @{salt}
        takeaway: An animal's kidneys and gills do the opposite of what its surroundings do to it.
      - id: feed-for-growth
        title: Feeding two kinds of livestock
        skill: 5
        kind: chain
        variants:
          - {f1: 20, r1: 56, f2: 20, r2: 74}
          - {f1: 25, r1: 50, f2: 20, r2: 75}
          - {f1: 22, r1: 54, f2: 17, r2: 75}
        let:
          g1: 100 - f1 - r1
          g2: 100 - f2 - r2
        prompt: |
          The table shows what happens to each 100 kJ of food eaten by two young animals, a fish and a bird. Whatever is not listed becomes new tissue.

          | Animal | Lost in wastes (kJ) | Respired (kJ) |
          |---|---|---|
          | P | @{f2} | @{r2} |
          | Q | @{f1} | @{r1} |

          Which is more likely to be the bird, and how much food does it need, compared with the fish, to store the same energy in new tissue?
        choice:
          show: '@{it[1] == 1 ? "P" : "Q"}, which needs @{fix(it[2], 2)} times as much'
          right: {value: '[1, g1 / g2]'}
          wrong:
            - value: '[1, r2 / r1]'
              why: That compares the energy respired. The food needed depends on what is left over for growth.
            - value: '[2, g2 / g1]'
              why: That makes the bird the more efficient grower, but keeping warm leaves an endotherm less for growth.
            - value: '[2, r1 / r2]'
              why: That compares respiration, not growth, and gives the bird the smaller share. An endotherm respires more.
        verify: answer[1] == 1 and r2 > r1 and near(answer[2] * (1 - (f2 + r2) / 100), 1 - (f1 + r1) / 100)
        steps:
          - title: Look for the cost of keeping warm
            text: |
              P respires @{r2} kJ of every 100, against @{r1} for Q. That extra heat suggests that P is the endotherm, the bird.
          - title: Find what each has left for growth
            text: |
              P keeps $100 - @{f2} - @{r2} = @{g2}$ kJ, and Q keeps $100 - @{f1} - @{r1} = @{g1}$ kJ.
          - title: Scale the food to equal growth
            text: |
              To match the fish's @{g1} kJ, the bird must eat $@{g1}/@{g2} = @{g1 / g2}$ times as much.
        takeaway: Growth is what remains after respiration, so a modest rise in heat production can cut it severalfold.
