skills:
  - Put the events in a cross section in order
  - Recognize the three kinds of unconformity
  - Match distant layers by their fossils
  - Find an age from parent and daughter isotopes
  - Bracket a fossil's age with dated igneous rocks
  - Place major events on the geologic time scale
lessons:
  - id: reading-the-layers
    title: Reading the Layers
    cards:
      - title: Rules for what came first
        text: |
          Sediment settles in nearly level beds, with each one on top of an older one. Tilted or folded beds were disturbed **after** they formed, and strong folding can even turn them over. A bed that settled from one muddy current has its coarsest grains at its original base.

          Anything that **cuts** a rock is younger than it, whether a fault or a sheet of magma called a **dike**. A fragment **inside** a rock is older than it.

          Here the dike is younger than bed A. It was worn off level before bed B covered it.
        figures:
          - alt: A dike cuts the lower bed A and ends at the base of the upper bed B.
            diagram: |
              rect 0,0 5.5,1.6 "A" fill blue
              rect 7.1,0 10,1.6 fill blue
              rect 5.5,0 7.1,1.6 "Dike" fill red
              rect 0,1.6 10,3 "B" fill green
              height 100
      - title: Gaps in the record
        text: |
          An **unconformity** is a buried surface that stands for missing time, when rock was eroded or none was laid down. It is named by what lies beneath the younger beds.

          - An **angular unconformity** has beds below it that were tilted and cut off.
          - A **disconformity** has parallel beds below it, and shows up by erosion or missing fossils.
          - A **nonconformity** has eroded igneous or metamorphic rock below it.

          Granite that pushed into older beds and baked them makes an **intrusive contact**, which was never a land surface.
    problems:
      - id: name-the-contact
        title: Four contacts in the field
        skill: 2
        prompt: |
          A level sandstone rests on a different rock at each of four places. Match what lies beneath it to the kind of contact.
        match:
          - left: Steep beds of shale, cut off flat
            right: Angular unconformity
            why: The shale was tilted and eroded before the sand arrived.
          - left: Level limestone, 80 million years older
            right: Disconformity
            why: The beds are parallel, but a long stretch of time is missing between them.
          - left: Granite with an ancient soil on top
            right: Nonconformity
            why: The soil shows that the granite lay exposed before it was buried.
          - left: Granite that has baked the sandstone
            right: Intrusive contact
            why: The sandstone was already there when the magma came, so no land surface was buried.
        steps:
          - title: Ask whether the lower rock is layered
            text: |
              The shale and limestone are. The two granites crystallized from magma.
          - title: Compare the layers above and below
            text: |
              Steep beds meet the sandstone at an angle. The level limestone is parallel to it, and only its age reveals the gap.
          - title: Decide which rock came first at each granite
            text: |
              A soil needs old granite exposed to the weather. Baking needs hot, young granite against existing sandstone.
        takeaway: Name an unconformity by the rock below it, once you are sure that the contact was an old surface.
      - id: beds-dike-and-cover
        title: A dike among three beds
        skill: 1
        prompt: |
          The beds in this cliff have not been overturned. The sandstone holds pebbles of dike P. Order the five rocks from oldest to youngest.
        figures:
          - alt: Shale lies at the bottom, then limestone, then sandstone. Dike P cuts the shale and limestone and ends at the base of the sandstone. Dike Q cuts all three beds.
            diagram: |
              rect 0,0 10,1.5 fill gray
              rect 0,1.5 10,3 fill blue
              rect 0,3 10,4.5 fill orange
              text 1.8,0.75 "Shale"
              text 1.8,2.25 "Limestone"
              text 1.8,3.75 "Sandstone"
              beam 4.8,0 5.6,2.92 red
              beam 8.6,0 7.6,4.45 purple
              text 4.8,-0.5 "P"
              text 8.6,-0.5 "Q"
              height 170
        order:
          - text: The shale
            why: It is the lowest bed, and both dikes cut it.
          - text: The limestone
            why: It was laid down on top of the shale.
          - text: Dike P
            why: It cuts the limestone, so the limestone was already there.
          - text: The sandstone
            why: It covers dike P and holds pebbles worn from it.
          - text: Dike Q
            why: It cuts every bed, including the sandstone.
        steps:
          - title: Order the beds by themselves
            text: |
              Each settled on the one below, so they run from shale to limestone to sandstone.
          - title: Trap the shorter dike between two beds
            text: |
              P cuts the limestone, and its pebbles are in the sandstone. It formed between those two.
          - title: Place the other dike
            text: |
              Q cuts the youngest bed, so it is younger than all of them, and younger than P too.
        takeaway: A dike is younger than the youngest rock that it cuts, and older than any rock that holds its pebbles.
      - id: story-of-a-surface
        title: The story behind a buried surface
        skill: 2
        kind: chain
        prompt: |
          All of the beds in this cross section formed on a seabed, and surface U is flat. Order the events that it records, earliest first.
        figures:
          - alt: Steeply sloping beds end at a flat surface U. Two level beds lie on top of it.
            diagram: |
              polygon 0,0 2,2.5 0,2.5 fill gray
              polygon 0,0 2,0 4,2.5 2,2.5 fill blue
              polygon 2,0 4,0 6,2.5 4,2.5 fill gray
              polygon 4,0 6,0 8,2.5 6,2.5 fill blue
              polygon 6,0 8,0 8,2.5 fill gray
              rect 0,2.5 8,3.3 fill orange
              rect 0,3.3 8,4.1 fill orange
              line 0,2.5 8,2.5 thick white
              text -0.1,2.5 "U" left
              text 8.1,3.4 "Sandstones" right
              text 8.1,1.2 "Shales" right
        order:
          - text: Mud settles in level beds
            why: The shales are lowest, and like all beds they began nearly level.
          - text: The crust is squeezed and tilted
            why: The tilt affects the shales but not the sandstones.
          - text: Erosion planes off surface U
            why: The surface slices across beds that were already tilted.
          - text: Sand settles on a new seabed
            why: The sandstones rest on the eroded edges.
        steps:
          - title: Find which beds share the tilt
            text: |
              Only the shales do, so the tilting came after them and before the sandstones.
          - title: Compare the surface with the tilt
            text: |
              U is level and cuts across the shales. Had it formed before the tilting, it would be tilted with them.
          - title: Finish the story
            text: |
              The sea covered the worn surface with sand, which made U an angular unconformity.
        takeaway: An angular unconformity records deposition, tilting, erosion and renewed deposition.
      - id: which-way-up
        title: Which way up?
        skill: 1
        kind: chain
        variants:
          - {lo: 0.07, hi: 0.3, coarse: top, key: over, old: limestone}
          - {lo: 0.3, hi: 0.07, coarse: bottom, key: upright, old: shale}
        prompt: |
          These beds lie in a strongly folded mountain belt. The middle one settled from a single muddy current, and the circles show its grain sizes. Which bed is the oldest, and why?
        figures:
          - alt: Shale is at the bottom and limestone is at the top. The bed between them is coarsest at its @{coarse}.
            diagram: |
              rect 0,0 8,1 "Shale" fill gray
              rect 0,1 8,3.4 orange
              rect 0,3.4 8,4.4 "Limestone" fill blue
              circle 1,1.45 @{lo} fill orange
              circle 3,1.45 @{lo} fill orange
              circle 5,1.45 @{lo} fill orange
              circle 7,1.45 @{lo} fill orange
              circle 2,2.2 0.17 fill orange
              circle 4,2.2 0.17 fill orange
              circle 6,2.2 0.17 fill orange
              circle 1,2.95 @{hi} fill orange
              circle 3,2.95 @{hi} fill orange
              circle 5,2.95 @{hi} fill orange
              circle 7,2.95 @{hi} fill orange
              height 160
        choice:
          pick: key
          options:
            - id: upright
              text: The shale, as the beds are upright
              why: Upright beds would have the coarsest grains at the bottom, since those settle first.
            - id: over
              text: The limestone, as the beds are inverted
              why: Folding need not overturn beds, and here the coarse grains are still at the bottom.
            - id: middle
              text: The middle bed, as the others enclose it
              why: That rule is for broken fragments inside a rock, not for a whole bed between two others.
            - id: top
              text: The limestone, as the beds are upright
              why: In an upright stack, the top bed is the last to be laid down.
        steps:
          - title: Ask how grains settle from one current
            text: |
              Large grains sink fastest, so the bed began with its coarse side down.
          - title: Find the original base
            text: |
              The coarse side is now at the @{coarse}, so the stack is @{key == "over" ? "upside down" : "the right way up"}.
          - title: Name the bed that was the seabed
            text: |
              The coarse grains landed on the @{old}, which must be the oldest of the three.
        takeaway: In folded rocks, check which way was up before calling the lowest bed the oldest.
      - id: time-in-a-gap
        title: The time missing at a surface
        skill: 2
        kind: chain
        variants:
          - {A: 420, a: 60, r: 20, B: 380, b: 50, s: 10}
          - {A: 310, a: 120, r: 30, B: 255, b: 40, s: 20}
          - {A: 150, a: 90, r: 15, B: 120, b: 100, s: 25}
        let:
          lo: A - a / r
          hi: B + b / s
        prompt: |
          Two dated ash beds lie on either side of a disconformity. The rock below the surface built up at @{r} m per million years, and the rock above it at @{s} m per million years. How much time has no rock to show for it? Ma means millions of years ago.
        figures:
          - alt: An ash dated @{A} Ma is @{a} m below the disconformity. An ash dated @{B} Ma is @{b} m above it.
            diagram: |
              rect 0,0 5,2 fill blue
              rect 0,2 5,4 fill orange
              line 0,0 5,0 thick red
              line 0,4 5,4 thick red
              line 0,2 5,2 thick white
              text 5.1,0 "Ash, @{A} Ma" right
              text 5.1,4 "Ash, @{B} Ma" right
              text 5.1,2 "Disconformity" right
              dim 0,0 0,2 "@{a} m" left
              dim 0,2 0,4 "@{b} m" left
              height 150
        number:
          answer: lo - hi
          unit: million years
          slips:
            - value: A - B
              why: That is all of the time between the ash beds, and the rock between them records part of it.
            - value: a / r + b / s
              why: That is the time that the rock does record.
        verify: near(B + b / s + answer + a / r, A)
        steps:
          - title: Date the rock just below the surface
            text: |
              It lies above the lower ash, so it is younger by $@{a}/@{r} = @{a / r}$ million years. That makes it @{lo} Ma.
          - title: Date the rock just above the surface
            text: |
              It lies below the upper ash, so it is older by $@{b}/@{s} = @{b / s}$ million years. That makes it @{hi} Ma.
          - title: Compare the two rocks that touch
            text: |
              The jump in age across the surface, in millions of years, is
              $$@{lo} - @{hi} = @{lo - hi}$$
        takeaway: One thin surface can stand for far more time than the thick beds around it.
  - id: fossils-and-the-time-scale
    title: Fossils and the Time Scale
    cards:
      - title: Fossils mark time
        text: |
          Each species lived for one stretch of time, its **range**, and never returned. Beds with the same short-lived species are about the same age, even if they are different kinds of rock.

          A good **index fossil** was widespread, common and short-lived. Several fossils together are better still, since the bed must date from when their ranges **overlap**.

          Ages are given in Ma, millions of years ago. A bed with both of these species formed between 40 and 30 Ma.
        figures:
          - alt: Species X ranges from 60 to 30 Ma, and species Y from 40 to 10 Ma.
            plot: |
              categories "X" "Y" title="Species"
              y 70..0 "Age (Ma)" step=10
              axes height=130
              rect 0.85,60 1.15,30 fill blue
              rect 1.85,40 2.15,10 fill blue
      - title: The outline of Earth's history
        text: |
          Earth formed about 4,600 Ma. Microbes lived by 3,500 Ma, and their photosynthesis began to put oxygen in the air about 2,400 Ma. All of this is in the long **Precambrian**. Three eras follow.

          | Era | Began | Life |
          |---|---|---|
          | Paleozoic | 539 Ma | Shells, fish, then forests |
          | Mesozoic | 252 Ma | Dinosaurs, then flowers |
          | Cenozoic | 66 Ma | Large mammals, grasslands |

          Mass extinctions divide these eras. The one at 252 Ma ended the trilobites, and the one at 66 Ma ended all dinosaurs but birds. Our species is about 0.3 million years old.
    problems:
      - id: best-index-fossil
        title: Choosing an index fossil
        skill: 3
        prompt: |
          A geologist wants to match marine beds on different continents as closely in time as she can. Each of these species is common where it occurs. Which is the most useful?

          | Species | Lasted (million years) | Found in |
          |---|---|---|
          | Clam | 90 | All oceans |
          | Snail | 0.5 | One bay |
          | Ammonite | 2 | All oceans |
          | Sea urchin | 25 | One ocean |
        choice:
          right: The ammonite
          wrong:
            - text: The clam
              why: It is easy to find, but two beds that hold it could differ in age by 90 million years.
            - text: The snail
              why: Its range is the shortest, but a species from one bay cannot link two continents.
            - text: The sea urchin
              why: It is less widespread than the ammonite, and fixes the time far less closely.
        steps:
          - title: Ask which species could occur at distant sites
            text: |
              A match needs the same fossil in both places, which rules out the snail.
          - title: Ask how closely each fixes the time
            text: |
              Two beds with the same species can differ in age by as much as its whole range.
          - title: Take the shortest range that is left
            text: |
              The ammonite ties beds together to within 2 million years, against 25 or 90.
        takeaway: An index fossil should be wide in space and narrow in time.
      - id: milestones-of-life
        title: Five milestones
        skill: 6
        kind: recall
        prompt: |
          Order these events in Earth's history, earliest first.
        order:
          - text: Oxygen starts to build up in the air
            why: Microbes caused this about 2,400 million years ago, long before there were animals.
          - text: Animals with shells become common
            why: Active animals needed oxygen, and their shells mark the early Paleozoic.
          - text: Forests spread over the land
            why: Trees appeared about 385 million years ago, well after life filled the seas.
          - text: Dinosaurs appear
            why: They arose in the Mesozoic, after the extinction that closed the Paleozoic.
          - text: Grazing mammals fill grasslands
            why: Large mammals spread in the Cenozoic, once the large dinosaurs were gone.
        steps:
          - title: Find the event that needs only microbes
            text: |
              Photosynthetic bacteria released oxygen deep in the Precambrian.
          - title: Order the two Paleozoic events
            text: |
              Life flourished in the sea before it covered the land, so shells come before forests.
          - title: Assign the rest to their eras
            text: |
              Dinosaurs belong to the Mesozoic, and grassland mammals to the Cenozoic that followed it.
        takeaway: Attach each event to its era, and the eras give the order.
      - id: history-in-a-day
        title: Earth's history in one day
        skill: 6
        variants:
          - {what: The Cenozoic era began, t: 66}
          - {what: The Mesozoic era began, t: 252}
          - {what: The Paleozoic era began, t: 539}
        prompt: |
          Imagine Earth's 4,600 million years squeezed into one 24-hour day, with the present at the final midnight. @{what} @{t} million years ago. How many **minutes** before that midnight is this?
        number:
          answer: t / 4600 * 1440
          decimals: 0
          unit: min
          slips:
            - value: t / 4600 * 24
              why: That is the time in hours.
            - value: (1 - t / 4600) * 1440
              why: That counts forward from Earth's formation, but an age is counted back from the present.
        verify: near(answer * 60 * (4600 / 86400), t)
        steps:
          - title: Find the share of Earth's history since the event
            text: |
              An age already counts back from the present.
              $$\frac{@{t}}{4600} \approx @{sig(t / 4600, 4)}$$
          - title: Take the same share of a day
            text: |
              A day has $24 \times 60 = 1440$ minutes.
              $$@{sig(t / 4600, 4)} \times 1440 \approx @{fix(t / 4600 * 1440, 0)}$$
          - title: Compare with what came before
            text: |
              About @{fix(100 - t / 46, 0)}% of the day has gone by before this era begins.
        takeaway: All three eras of abundant fossils fit into the last eighth of Earth's history.
      - id: overlapping-ranges
        title: An age from three fossils
        skill: 3
        kind: chain
        variants:
          - {o: [480, 450, 460], y: [430, 400, 410]}
          - {o: [440, 490, 470], y: [400, 410, 420]}
          - {o: [490, 480, 470], y: [420, 450, 410]}
        prompt: |
          The chart shows when three trilobite species lived. One bed holds all three, buried where they lived. What is the **narrowest** span that must contain the bed's age? Ma means millions of years ago.
        figures:
          - alt: P ranges from @{o[1]} to @{y[1]} Ma, Q from @{o[2]} to @{y[2]} Ma, and R from @{o[3]} to @{y[3]} Ma.
            plot: |
              categories "P" "Q" "R" title="Species"
              y 500..390 "Age (Ma)" step=10
              axes height=220
              rect 0.85,@{o[1]} 1.15,@{y[1]} fill blue
              rect 1.85,@{o[2]} 2.15,@{y[2]} fill blue
              rect 2.85,@{o[3]} 3.15,@{y[3]} fill blue
        choice:
          show: '@{it[1]} to @{it[2]} Ma'
          right: {value: '[min(o), max(y)]'}
          wrong:
            - value: '[max(o), min(y)]'
              why: That is when at least one of the species lived, but the bed needs all three at once.
            - value: '[max(o), min(o)]'
              why: That runs from the first appearance to the last one, when one species had yet to evolve.
            - value: '[min(o), min(y)]'
              why: That runs on until the last species died out, but the trio ended with the first extinction.
        verify: 'T = filter(390:500, f(t) = t <= o[1] and t <= o[2] and t <= o[3] and t >= y[1] and t >= y[2] and t >= y[3]); answer[1] == max(T) and answer[2] == min(T)'
        steps:
          - title: Find the earliest time that all three existed
            text: |
              The bed cannot be older than the last species to appear, which arrived at @{min(o)} Ma.
          - title: Find the latest such time
            text: |
              It cannot be younger than the first extinction among them, at @{max(y)} Ma.
          - title: Compare with a single fossil
            text: |
              The overlap is $@{min(o)} - @{max(y)} = @{min(o) - max(y)}$ million years long. The best single species would allow @{min(o - y)} million.
        takeaway: A group of fossils dates a bed to between the latest appearance and the earliest extinction.
      - id: match-two-cliffs
        title: Matching two distant cliffs
        skill: 3
        kind: chain
        prompt: |
          Two upright sections are 300 km apart. The letters W to Z stand for index fossils whose ranges follow one another without overlapping. Which conclusion do they best support?
        figures:
          - alt: From the bottom up, the west section has sandstone with W, shale with X, limestone with Y and shale with Z. The east section has shale with W, limestone with X and sandstone with Z.
            diagram: |
              rect 0,0 4.5,1.1 "Sandstone, W" fill orange
              rect 0,1.1 4.5,2.2 "Shale, X" fill gray
              rect 0,2.2 4.5,3.3 "Limestone, Y" fill blue
              rect 0,3.3 4.5,4.4 "Shale, Z" fill gray
              rect 5.5,0 10,1.1 "Shale, W" fill gray
              rect 5.5,1.1 10,2.2 "Limestone, X" fill blue
              rect 5.5,2.2 10,3.3 "Sandstone, Z" fill orange
              text 2.25,-0.5 "West"
              text 7.75,-0.5 "East"
        choice:
          right: The east has a gap above its limestone
          wrong:
            - text: The two limestones are the same age
              why: That matches by rock type. They hold different fossils, so the eastern one is older.
            - text: The east has a gap below its limestone
              why: W is followed by X there, just as in the west, so no fossil zone is missing.
            - text: The two sandstones are the same age
              why: Sand can settle at any time. One holds the oldest fossil, and the other the youngest.
        steps:
          - title: Get the order of the fossils from the fuller section
            text: |
              From the bottom up, the west gives W, X, Y and Z.
          - title: Link the beds by their fossils
            text: |
              W, X and Z occur in both places. Their rocks differ, since different sediments settle in different settings at one time.
          - title: Look for a time with no partner
            text: |
              In the east, Z lies directly on X. The time of Y is missing at the top of the limestone.
        takeaway: Match distant beds by their fossils, since one kind of rock can form at many times.
  - id: ages-in-years
    title: Ages in Years
    cards:
      - title: A clock that halves
        text: |
          A radioactive **parent** isotope decays into a **daughter**. In each **half-life**, half of the remaining parent atoms decay. After $n$ half-lives, the fraction left is $(1/2)^n$.

          If a crystal began with no daughter and has lost none, parent plus daughter gives the original amount. One parent atom for every 3 daughters means that a quarter is left, so two half-lives have passed. In general,
          $$n = \frac{\log(1 + D/P)}{\log 2}$$
          Strong heating can let the daughter escape, which resets the clock.
        figures:
          - alt: The parent falls from 100% to 50% after one half-life, 25% after two and 12.5% after three.
            plot: |
              x 0..4 "Half-lives" step=1
              y 0..100 "Parent left (%)" step=25
              axes height=120
              fn 100*0.5^x
      - title: Dating the beds in between
        text: |
          An isotope clock starts when a crystal forms. Sand grains are older than the bed that they end up in, so they give only its **greatest** possible age.

          The crystals in volcanic ash form shortly before it falls, so an ash bed dates its own level. A fossil above an ash of 30 Ma (million years ago) and below one of 26 Ma lived between those dates. If sediment built up steadily, a fossil halfway between them is about 28 million years old.

          A dike that cuts a bed gives that bed's **least** possible age.
    problems:
      - id: age-from-a-ratio
        title: An age from counted atoms
        skill: 4
        variants:
          - {P: 150, D: 1050}
          - {P: 80, D: 1200}
          - {P: 40, D: 1240}
        let:
          n: round(log2(1 + D / P))
        prompt: |
          A zircon crystal holds @{D} atoms of lead-207 for every @{P} atoms of its parent, uranium-235. It formed with no lead, and has been sealed since. Take the half-life as 700 million years. How old is it?
        number:
          answer: 700 * n
          unit: million years
          slips:
            - value: 700 * D / P
              why: That counts one half-life for each daughter atom per parent. The parent halves again and again.
            - value: 700 * log2(D / P)
              why: That takes the lead alone as the original uranium, leaving out the atoms that have not decayed.
        verify: near(ode(f(t, u) = -log(2) / 700 * u, 0, P + D, answer), P, 1e-4)
        steps:
          - title: Rebuild the original amount of parent
            text: |
              Every lead atom was once uranium, so there were $@{P} + @{D} = @{P + D}$ atoms.
          - title: Count the halvings
            text: |
              The fraction that is left is
              $$\frac{@{P}}{@{P + D}} = \frac{1}{@{2^n}} = \left(\frac12\right)^@{n}$$
          - title: Turn half-lives into years
            text: |
              Each halving took the same time, so the age is $@{n} \times 700 = @{700 * n}$ million years.
        takeaway: Compare the parent with parent plus daughter to find how many half-lives have passed.
      - id: reheated-crystal
        title: Two clocks that disagree
        skill: 4
        prompt: |
          In one granite, zircon gives a uranium-lead date of 900 Ma (million years ago). Mica gives a potassium-argon date of 300 Ma. Argon is a gas that escapes from hot mica, while zircon holds its lead. What best explains the two dates?
        choice:
          right: It formed 900 Ma and was reheated 300 Ma
          wrong:
            - text: It formed 300 Ma and was reheated 900 Ma
              why: Ages count backward, so that would heat the granite before it existed.
            - text: It formed 600 Ma, midway between the dates
              why: The two clocks started at different events, so their average dates nothing.
            - text: Heat made the potassium decay faster
              why: Heat in the crust does not change decay rates, and faster decay would make the mica look older.
        steps:
          - title: Ask what each clock really measures
            text: |
              It gives the time since the crystal began to keep its daughter atoms.
          - title: Work out what losing the daughter does
            text: |
              Hot mica loses its argon, so its clock stays at zero until it cools. It then looks younger than the rock.
          - title: Give each age its event
            text: |
              The zircon has counted since the granite crystallized, 900 million years ago. The mica last cooled 300 million years ago.
        takeaway: A crystal that has lost its daughter isotope dates its last cooling, not its birth.
      - id: fossil-between-ashes
        title: A skull between two ash beds
        skill: 5
        variants:
          - {A: 3.6, B: 3.0, H: 24, h: 6}
          - {A: 2.4, B: 1.6, H: 30, h: 21}
          - {A: 4.5, B: 4.0, H: 20, h: 4}
        let:
          d: (A - B) * h / H
        prompt: |
          A skull lies in lake mud between two dated ash beds. If the mud built up at a steady rate, how old is the skull? Ma means millions of years ago.
        figures:
          - alt: The lower ash is dated @{A} Ma. The upper ash, @{H} m above it, is dated @{B} Ma. The skull is @{h} m above the lower ash.
            diagram: |
              rect 0,0 4,5 fill gray
              line 0,0 4,0 thick red
              line 0,5 4,5 thick red
              text 2,-0.5 "Ash, @{A} Ma"
              text 2,5.5 "Ash, @{B} Ma"
              point 3,@{5 * h / H} "Skull" left
              dim 0,0 0,5 "@{H} m" left
              dim 4,0 4,@{5 * h / H} "@{h} m" right
              height 190
        number:
          answer: A - d
          decimals: 2
          unit: million years
          slips:
            - value: B + d
              why: That counts from the upper ash, but the @{h} m is measured from the lower one.
            - value: (A + B) / 2
              why: That is the age halfway up the mud, and the skull is not at that level.
            - value: A + d
              why: That makes the skull older than the ash beneath it.
        verify: near((answer - B) * H / (A - B), H - h)
        steps:
          - title: Find the time that the mud represents
            text: |
              It all settled between the two eruptions, in $@{A} - @{B} = @{A - B}$ million years.
          - title: Find how much of it passed before the burial
            text: |
              At a steady rate, time is proportional to thickness. In millions of years,
              $$\frac{@{h}}{@{H}} \times @{A - B} = @{d}$$
          - title: Count forward from the lower ash
            text: |
              Higher means younger, so the age is $@{A} - @{d} = @{A - d}$ million years.
        takeaway: With steady deposition, a fossil's position between two dated beds gives its age.
      - id: tightest-bracket
        title: The tightest limits on a fossil
        skill: 5
        kind: chain
        variants:
          - {A: 210, G: 195, D: 180, B: 160}
          - {A: 120, G: 104, D: 95, B: 70}
          - {A: 340, G: 365, D: 320, B: 290}
        let:
          old: min(A, G)
        prompt: |
          A fossil lies in an upright bed of sandstone. Four things near it have been dated, in millions of years ago (Ma). What are the **tightest** limits that must hold for its age?

          | Dated material | Ma |
          |---|---|
          | Ash below the bed | @{A} |
          | Sand grain in the bed | @{G} |
          | Dike cutting the bed | @{D} |
          | Ash above the bed | @{B} |
        choice:
          show: '@{it[1]} to @{it[2]} Ma'
          right: {value: '[old, D]'}
          wrong:
            - value: '[A, B]'
              why: That uses only the ash beds. The dike shows that the sandstone already existed at @{D} Ma.
            - value: '[max(A, G), D]'
              why: The bed is younger than both the lower ash and its own grains, so the younger of those sets the limit.
            - value: '[D, B]'
              why: That makes the bed younger than the dike, but a dike can cut only rock that is already there.
        verify: 'T = filter(0:400, f(t) = t <= A and t <= G and t >= D and t >= B); answer[1] == max(T) and answer[2] == min(T)'
        steps:
          - title: List what existed before the bed
            text: |
              The ash beneath it did, and so did the sand grain. The bed is younger than both, so it is at most @{old} million years old.
          - title: List what came after the bed
            text: |
              The dike and the upper ash did. The bed is older than both, so it is at least @{D} million years old.
          - title: Join the two limits
            text: |
              The animal was buried as the sand settled, between @{old} and @{D} Ma.
        takeaway: A bed's age lies between the youngest thing that came before it and the oldest thing that came after.
      - id: era-of-an-ash
        title: From isotopes to an era
        skill: 6
        kind: chain
        variants:
          - {r: 0.16, key: meso, era: Mesozoic}
          - {r: 0.56, key: paleo, era: Paleozoic}
          - {r: 0.02, key: ceno, era: Cenozoic}
        let:
          n: log2(1 + r)
        prompt: |
          Zircons that formed in an eruption hold @{r} atoms of lead-207 for each atom of uranium-235, whose half-life is 700 million years. They began with no lead. Which living things could the falling ash have buried?
        choice:
          pick: key
          options:
            - id: pre
              value: '[4600, 600]'
              text: Microbes, in a world without animals
              why: That needs a Precambrian age, for which the ratio would be above 0.7.
            - id: paleo
              value: '[521, 252]'
              text: Trilobites on a seabed
              why: Trilobites died out 252 million years ago, before this eruption.
            - id: meso
              value: '[230, 66]'
              text: Giant long-necked dinosaurs
              why: They lived in the Mesozoic, from 252 to 66 million years ago, and this ash falls outside that era.
            - id: ceno
              value: '[55, 0]'
              text: Three-toed horses on a plain
              why: Horses belong to the Cenozoic, the last 66 million years, and this ash is older.
        verify: t = root(f(u) = exp(u * log(2) / 700) - 1 - r, 0, 4600); t < answer[1] and t > answer[2]
        steps:
          - title: Find how many half-lives have passed
            text: |
              For each parent atom now, there were @{1 + r} at the start.
              $$n = \frac{\log(@{1 + r})}{\log(2)} \approx @{sig(n, 3)}$$
          - title: Turn that into an age
            text: |
              The ash fell about $@{sig(n, 3)} \times 700 \approx @{fix(700 * n, 0)}$ million years ago.
          - title: Place the age on the time scale
            text: |
              The eras begin at 539, 252 and 66 million years ago. This is in the @{era}, the time of @{key == "meso" ? "the dinosaurs" : (key == "paleo" ? "the trilobites" : "horses and other large mammals")}.
        takeaway: Dated ash beds are what tie the fossil eras to ages in years.
