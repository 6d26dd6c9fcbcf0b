skills:
  - Identify a mineral from simple physical tests
  - Link a silicate's structure to the way it breaks
  - Read an igneous rock's cooling history from its texture
  - Work out where a sediment was laid down
  - Judge the heat and pressure that a metamorphic rock records
  - Follow a sample through the rock cycle
lessons:
  - id: testing-minerals
    title: Testing Minerals
    cards:
      - title: Trust tests, not color
        text: |
          Traces of other elements can change a mineral's color, so geologists use steadier clues.

          - **Hardness** runs from 1 to 10 on the Mohs scale. A harder material scratches a softer one.
          - **Streak** is the color of the powder left on a tile.
          - **Cleavage** is splitting along flat planes of weak bonds. Parallel faces count as one direction.
          - **Density** is mass over volume. A sunken sample displaces its own volume, and 1 mL is 1 cm³.

          A sample that scratches a fingernail (2.5), but not glass (5.5), has a hardness between those two.
      - title: Silicates share corners
        text: |
          In a **silicate**, each silicon atom sits among four oxygens, forming a **tetrahedron**. Tetrahedra link by sharing corner oxygens. These links are strong, so cleavage runs between the linked units.

          | Linking | Example | Cleavage |
          |---|---|---|
          | Isolated | Olivine | Poor |
          | Single chain | Pyroxene | Two, near 90° |
          | Double chain | Amphibole | Two, near 60° and 120° |
          | Sheet | Mica | One |

          In quartz, every corner is shared in a three-dimensional **framework** with no weak plane, so it breaks along curved surfaces.
      - title: The formula counts the links
        text: |
          A shared oxygen belongs half to each of two tetrahedra, so more sharing means less oxygen for each silicon. With no sharing, the ratio is 4 to 1. With all four corners shared, it is $4 \times \tfrac12 = 2$ to 1.

          A tetrahedron shares two corners in a single chain, as drawn here. It shares two and a half on average in a double chain, and three in a sheet.
        figures:
          - alt: Four tetrahedra, drawn as triangles, form a row. Each touches its neighbors at a shared corner.
            diagram: |
              polygon 0,0 2,0 1,1.7 fill blue
              polygon 2,0 4,0 3,-1.7 fill blue
              polygon 4,0 6,0 5,1.7 fill blue
              polygon 6,0 8,0 7,-1.7 fill blue
              point 2,0 orange
              point 4,0 orange
              point 6,0 orange
              height 100
    problems:
      - id: name-the-pale-mineral
        title: Naming a pale mineral
        skill: 1
        variants:
          - {test: 'scratches copper but not glass, and splits in four directions', range: between 3.5 and 5.5, split: four cleavage directions, key: fluorite}
          - {test: 'scratches glass, and breaks only along curved surfaces', range: above 5.5, split: no cleavage, key: quartz}
          - {test: 'scratches glass, and splits along two sets of flat faces', range: above 5.5, split: two cleavage directions, key: feldspar}
        prompt: |
          A pale sample has a white streak. It @{test}. Take the hardness of copper as 3.5 and of glass as 5.5. Which mineral is it?

          | Mineral | Hardness | Cleavages |
          |---|---|---|
          | Calcite | 3 | 3 |
          | Fluorite | 4 | 4 |
          | Feldspar | 6 | 2 |
          | Quartz | 7 | 0 |
        choice:
          pick: key
          options:
            - id: calcite
              text: Calcite
              why: Calcite is pale too, but at hardness 3 it could scratch neither the copper nor the glass.
            - id: fluorite
              text: Fluorite
              why: At hardness 4, fluorite is scratched by glass and cannot scratch it.
            - id: feldspar
              text: Feldspar
              why: Feldspar would split in exactly two directions, and this sample does not.
            - id: quartz
              text: Quartz
              why: Quartz has no cleavage, but this sample splits along flat planes.
        steps:
          - title: Turn the scratch test into a range
            text: |
              The sample is harder than anything that it scratches, which puts its hardness @{range}.
          - title: Read the broken surfaces
            text: |
              Flat, repeated breaks mark planes of weak bonds, and curved ones mean that there are none. This sample has @{split}.
          - title: Find the row that fits both tests
            text: |
              All four minerals give a white powder, so the streak does not help. Only @{key} has this hardness and breaks in this way.
        takeaway: One test narrows the list of minerals, and a second one usually settles it.
      - id: structure-and-breakage
        title: How four structures break
        skill: 2
        prompt: |
          Four silicate crystals are struck with a hammer. Match each arrangement of tetrahedra to the pieces that it gives.
        match:
          - left: Stacked sheets
            right: Thin, flat flakes
            why: The only weak bonds lie between the sheets, so the crystal peels in one direction.
          - left: Single chains
            right: Prisms with nearly square ends
            why: Breaks pass around narrow chains in two directions that are close to 90° apart.
          - left: Double chains
            right: Prisms with diamond-shaped ends
            why: Breaks must pass around wider chains, so they meet at about 60° and 120°.
          - left: A framework of pure silica
            right: Chips with curved faces
            why: Strong bonds run in every direction, so a crack has no easy plane to follow.
        steps:
          - title: Decide which bonds a crack avoids
            text: |
              Silicon-oxygen links are the strongest, so a crack goes around linked tetrahedra where it can.
          - title: Count the ways around each structure
            text: |
              A crack can pass between sheets in one direction, and alongside chains in two. There is no way around a framework.
          - title: Separate the two kinds of chain
            text: |
              Narrow single chains give breaks at nearly right angles. Doubling the width skews them into a diamond.
        takeaway: A silicate's cleavage runs parallel to its chains or sheets, not through them.
      - id: density-of-a-nugget
        title: Testing a golden lump
        skill: 1
        variants:
          - {m: 60, a: 40, b: 52, name: pyrite}
          - {m: 63, a: 30, b: 45, name: chalcopyrite}
          - {m: 77, a: 25, b: 29, name: gold}
        prompt: |
          A golden lump has a mass of @{m} g. When it is lowered into a measuring cylinder, the water rises from @{a} mL to @{b} mL. A prospector wants to know whether it is gold. What is its density?
        number:
          answer: m / (b - a)
          decimals: 1
          unit: g/cm³
          slips:
            - value: m / b
              why: That divides by the final reading, which includes the water as well as the lump.
            - value: (b - a) / m
              why: That is the volume of each gram. Density is the mass of each cubic centimeter.
        verify: near(a + m / answer, b)
        steps:
          - title: Get the lump's volume from the water
            text: |
              It pushes aside its own volume, which is $@{b} - @{a} = @{b - a}$ mL, or @{b - a} cm³.
          - title: Share the mass over that volume
            text: |
              The result does not depend on how large the sample is.
              $$\frac{@{m}}{@{b - a}} \approx @{fix(m / (b - a), 1)}\ \text{g/cm}^3$$
          - title: Compare with the look-alikes
            text: |
              Chalcopyrite has about 4.2 g/cm³, pyrite 5.0 and pure gold 19.3. This lump fits @{name}.
        takeaway: Minerals of the same color can have very different densities.
      - id: cracks-in-a-dark-grain
        title: Cracks in a dark grain
        skill: 2
        kind: chain
        variants:
          - {t: 56, key: double, name: an amphibole, wide: wide double}
          - {t: 87, key: single, name: a pyroxene, wide: narrow single}
        prompt: |
          A long, dark silicate crystal is sliced across its length. Under a microscope, its cleavage cracks look like this. How are its tetrahedra linked?
        figures:
          - alt: Two sets of parallel cracks cross at @{t}°.
            diagram: |
              point A 0,0 hidden
              point B 3,0 hidden
              point C 6,0 hidden
              line A C blue
              line A+2<@{t} C+2<@{t} blue
              line A+4<@{t} C+4<@{t} blue
              line A A+4<@{t} blue
              line B B+4<@{t} blue
              line C C+4<@{t} blue
              angle B A A+2<@{t} "@{t}°"
              height 150
        choice:
          pick: key
          options:
            - id: single
              text: In single chains
              why: Single chains give two cleavages too, but those meet at nearly a right angle.
            - id: double
              text: In double chains
              why: Double chains give cracks that cross at about 60° and 120°, in a diamond pattern.
            - id: sheet
              text: In stacked sheets
              why: Sheets part in one direction only, so all of the cracks would be parallel.
            - id: none
              text: Not at all, as in olivine
              why: Olivine's isolated tetrahedra give mostly irregular cracks, not two regular sets.
        steps:
          - title: Count directions, not cracks
            text: |
              Parallel cracks follow the same plane of weakness. There are six lines here, but only two directions.
          - title: Ask which structures fit a long, dark crystal with that count
            text: |
              Chains run along such a crystal, and breaks can pass beside them in two directions.
          - title: Use the angle to judge the width of the units
            text: |
              Cracks at @{t}° and @{180 - t}° are stepping around @{wide} chains. The grain is @{name}.
        takeaway: The angle between two cleavages tells a pyroxene from an amphibole.
      - id: cleavage-from-a-formula
        title: Cleavage from a formula
        skill: 2
        kind: chain
        variants:
          - {si: 4, ox: 10, key: sheet, form: sheets}
          - {si: 2, ox: 6, key: single, form: single chains}
          - {si: 8, ox: 22, key: double, form: double chains}
        let:
          r: ox / si
        prompt: |
          In a common rock-forming silicate, the tetrahedra hold @{ox} oxygen atoms for every @{si} silicon atoms. How should its crystals break?
        choice:
          pick: key
          options:
            - id: sheet
              value: '3'
              text: In one direction, into flakes
              why: That needs sheets, whose three shared corners leave 2.5 oxygens for each silicon.
            - id: single
              value: '2'
              text: In two directions, about 90° apart
              why: That needs single chains, whose two shared corners leave 3 oxygens for each silicon.
            - id: double
              value: '2.5'
              text: In two directions, about 60° apart
              why: That needs double chains, which have 2.75 oxygens for each silicon.
            - id: frame
              value: '4'
              text: Along curved surfaces, with no cleavage
              why: That suits quartz, whose four shared corners leave only 2 oxygens for each silicon.
        verify: near(si * (4 - answer) + si * answer / 2, ox)
        steps:
          - title: Find the oxygen that belongs to one tetrahedron
            text: |
              Each has one silicon atom, so its share is $@{ox}/@{si} = @{r}$ oxygens.
          - title: Work out how many corners are shared
            text: |
              Every shared corner takes half an oxygen from the full count of four.
              $$\frac{4 - @{r}}{0.5} = @{2 * (4 - r)}$$
          - title: Name the structure and its weak planes
            text: |
              Sharing @{2 * (4 - r)} corners on average builds @{form}. The crystal parts between them, @{key == "sheet" ? "in one direction" : (key == "single" ? "in two directions near 90°" : "in two directions near 60°")}.
        takeaway: The less oxygen a silicate has for each silicon, the more fully its tetrahedra are linked.
      - id: rank-by-scratching
        title: A hardness ranking from four tests
        skill: 1
        kind: chain
        prompt: |
          Four minerals are tested with a fingernail (hardness 2.5), glass (5.5) and a streak tile (6.5). Order them from softest to hardest.

          - P leaves its powder on the tile, and scratches glass.
          - Q is scratched by the fingernail.
          - R cuts a groove in the tile.
          - S scratches the fingernail, but is scratched by glass.
        order:
          - text: Mineral Q
            why: Even a fingernail marks it, so it is below 2.5.
          - text: Mineral S
            why: It lies between the fingernail and glass, from 2.5 to 5.5.
          - text: Mineral P
            why: It beats glass but is ground down by the tile, so it is between 5.5 and 6.5.
          - text: Mineral R
            why: It damages the tile, so it is above 6.5.
        steps:
          - title: See the streak test as a scratch test
            text: |
              A streak is powder that the tile grinds off a softer mineral. So P is below 6.5, while R, which cuts the tile, is above it.
          - title: Sort the samples against glass
            text: |
              P scratches glass and S is scratched by it, so P is harder than S.
          - title: Sort the softest two against the fingernail
            text: |
              S is above 2.5 and Q is below it. The order is Q, S, P, R.
        takeaway: Each scratch test gives an upper or a lower limit on a mineral's hardness.
  - id: reading-grains
    title: Reading Crystals and Grains
    cards:
      - title: Slow cooling grows large crystals
        text: |
          **Igneous** rock freezes from molten rock. Deep underground, magma stays hot for thousands of years and grows crystals that are easy to see. Lava at the surface cools quickly into tiny crystals, or is chilled into **glass** with none. Holes are gas bubbles, which form at low pressure.

          Two crystal sizes record two cooling rates. Magma also chills where it touches cold rock, and **bakes** that rock. A **sill** is a sheet of magma squeezed between older layers. A **lava flow** has only air above it until it is buried later.
      - title: Grains remember their journey
        text: |
          **Sedimentary** rock is made of settled material. Fast water can carry gravel, while mud settles only in still water. Long travel **rounds** the grains.

          Wind and waves **sort** grains to one size. Wind builds dunes from fine sand, with tall, sloping layers. Ice carries every size and drops them together. Salt is left where water evaporates.

          Off a coast, the waves' stirring fades with depth, so beach sand gives way to silt and then to mud. In a stack of layers, the lowest was laid down first.
        figures:
          - alt: The seabed slopes down from a shore. Sand lies nearest to the shore, then silt, then mud.
            diagram: |
              polygon 0,3 10,3 10,0.5 "Sea" fill blue
              line -1,3.25 10,0.5 thick orange
              text 1.5,1.9 "Sand"
              text 5,1 "Silt"
              text 8.5,0.15 "Mud"
              height 110
    problems:
      - id: four-igneous-textures
        title: Four igneous textures
        skill: 3
        prompt: |
          Match each igneous sample to the way that it cooled.
        match:
          - left: All crystals about 5 mm wide
            right: Slowly, wholly at depth
            why: Every crystal had a long time to grow.
          - left: Large crystals set among tiny ones
            right: Slowly at depth, then quickly
            why: The large crystals grew in the magma before the remaining liquid was chilled.
          - left: Solid glass with no holes
            right: Very quickly, with little gas
            why: The atoms were frozen in place before they could form crystals, and no bubbles grew.
          - left: Glassy froth that floats
            right: Very quickly, while gas escaped
            why: The melt hardened around its bubbles as it foamed.
        steps:
          - title: Use crystal size as a clock
            text: |
              Atoms need time to join a growing crystal. Large crystals mean slow cooling, and glass means that there was too little time for any.
          - title: Look for a change of pace
            text: |
              One size means one setting. Large crystals among tiny ones mean that a partly crystallized magma moved somewhere colder.
          - title: Separate the two glasses
            text: |
              The froth, called pumice, trapped expanding gas. The solid glass, obsidian, had little gas left to trap.
        takeaway: An igneous rock's texture records how it cooled, whatever it is made of.
      - id: four-sedimentary-settings
        title: Where four rocks were laid down
        skill: 4
        prompt: |
          Match each sedimentary rock to its most likely setting.
        match:
          - left: Rounded pebbles in sand
            right: A swift river channel
            why: It takes a strong current to roll pebbles far enough to wear off their corners.
          - left: Large, sharp-edged blocks
            right: The foot of a cliff
            why: The blocks still have their corners, so they have hardly traveled.
          - left: Paper-thin layers of clay
            right: The bed of a deep lake
            why: Clay settles and stays in thin layers only where the water is still.
          - left: Beds of salt crystals
            right: A drying desert lagoon
            why: Dissolved salt crystallizes when evaporation removes most of the water.
        steps:
          - title: Separate carried grains from grown crystals
            text: |
              The salt grew in place from evaporating water. The other three are made of pieces of older rock.
          - title: Judge the energy from the grain size
            text: |
              The gentlest current keeps clay suspended, so its layers mean still water. Pebbles and blocks need a strong current or a fall.
          - title: Judge the distance from the shape
            text: |
              Collisions in a river round off corners. Sharp blocks lie close to where they broke loose.
        takeaway: Grain size shows the strength of the transport, and rounding shows how long it lasted.
      - id: sieved-sediment
        title: A sediment in the sieves
        skill: 4
        variants:
          - {v: [24, 26, 27, 23], key: ice, seen: 'Every size is present in nearly equal amounts, so the sample is unsorted', agent: 'Only ice carries clay and gravel equally well, and it drops them together as it melts'}
          - {v: [1, 3, 96, 0], key: dune, seen: 'Nearly all of it is sand, so the sample is very well sorted', agent: 'Wind leaves gravel behind, blows dust far away, and heaps up the sand'}
          - {v: [72, 26, 2, 0], key: lake, seen: 'Nearly all of it is clay and silt, the two finest sizes', agent: 'Such grains settle only in still water, far beyond where a current dropped its sand'}
        prompt: |
          A sediment is separated by grain size, from clay (the finest) to gravel. Where was it most likely deposited?
        figures:
          - alt: By mass, the sample is @{v[1]}% clay, @{v[2]}% silt, @{v[3]}% sand and @{v[4]}% gravel.
            plot: |
              categories "Clay" "Silt" "Sand" "Gravel"
              y 0..110 "Mass (%)" ticks=0,25,50,75,100
              bars @{v[1]} @{v[2]} @{v[3]} @{v[4]} values
        choice:
          pick: key
          options:
            - id: ice
              text: Directly from glacial ice
              why: Ice does not sort its load, so it would leave gravel mixed with all the finer sizes.
            - id: dune
              text: On a desert dune
              why: A dune is almost pure sand, because the wind carries clay away.
            - id: lake
              text: In the middle of a lake
              why: Little sand reaches the middle of a lake, so clay and silt would make up nearly everything.
            - id: torrent
              text: In a steep mountain stream
              why: A torrent washes fine grains onward and leaves a bed that is mostly gravel.
        steps:
          - title: Describe the spread of sizes
            text: |
              @{seen}.
          - title: Recall what sorts grains
            text: |
              Moving air or water drops its larger grains first as it slows, so each place collects a narrow range. Solid ice holds every size alike.
          - title: Choose the carrier that leaves this mix
            text: |
              @{agent}.
        takeaway: Use both the typical grain size and the spread of sizes to identify a deposit.
      - id: sheet-between-layers
        title: An igneous sheet between two layers
        skill: 3
        kind: chain
        variants:
          - {top: Baked shale, key: sill, clue: 'The shale above was baked, so it was already there when the sheet was molten', story: The magma forced its way between existing layers}
          - {top: Shale with basalt pebbles, key: flow, clue: 'The shale above holds worn pieces of the sheet, so the sheet was already solid and exposed', story: 'Lava spread over the ground, cooled, and was later covered by mud'}
        prompt: |
          A cliff shows a level sheet of fine-grained basalt between two beds of shale. How did the sheet get there?
        figures:
          - alt: From the bottom up, the layers are labeled Baked shale, Basalt, and @{top}.
            diagram: |
              rect 0,0 10,1.3 "Baked shale" fill gray
              rect 0,1.3 10,2.9 "Basalt" fill red
              rect 0,2.9 10,4.2 "@{top}" fill gray
              height 130
        choice:
          pick: key
          options:
            - id: sill
              text: Magma was squeezed between the beds
              why: An intruding sheet would bake the upper bed, and could not supply pebbles to it.
            - id: flow
              text: Lava flowed out and was buried later
              why: A flow is cold by the time that it is buried, so it cannot bake the bed above.
            - id: deep
              text: A large magma chamber slowly froze
              why: Slow cooling in a large chamber would grow coarse crystals.
            - id: melt
              text: A bed of shale melted where it lay
              why: Melted shale would not have basalt's composition, and burial cannot melt one bed and spare its neighbors.
        steps:
          - title: Ask what the crystal size can settle
            text: |
              Fine crystals mean quick cooling. That fits a lava flow, but also a thin sheet chilled between cold rocks.
          - title: Find the contact where the two stories differ
            text: |
              Both would bake the bed below, so look at the top. @{clue}.
          - title: Put the events in order
            text: |
              @{story}.
        takeaway: The upper contact tells a sill from a buried lava flow.
      - id: shifting-shoreline
        title: A coast recorded in a drill core
        skill: 4
        kind: chain
        variants:
          - {low: Rippled sandstone, high: Mudstone, key: deeper, start: in the surf, finish: in quiet water far offshore}
          - {low: Mudstone, high: Rippled sandstone, key: shallower, start: in quiet water far offshore, finish: in the surf}
        prompt: |
          These undisturbed layers took about a million years to form. All hold fossils of sea animals, and the ripples were made by waves. What happened at this spot?
        figures:
          - alt: From the bottom up, the core is labeled @{low}, Siltstone, and @{high}.
            diagram: |
              rect 0,0 7,1.4 "@{low}" fill gray
              rect 0,1.4 7,2.8 "Siltstone" fill blue
              rect 0,2.8 7,4.2 "@{high}" fill gray
              text 7.2,3.9 "Top" right
              height 130
        choice:
          pick: key
          options:
            - id: deeper
              text: The sea grew steadily deeper
              why: That reads the core from the top down. The mud is at the bottom, so the deep water came first.
            - id: shallower
              text: The sea grew steadily shallower
              why: That reads the core from the top down. The sand is at the bottom, so the shallow water came first.
            - id: storm
              text: One storm dropped all three layers
              why: A storm's load settles in hours or days, not over a million years.
            - id: desert
              text: The coast lay under desert dunes
              why: Dunes would hold neither wave ripples nor a steady record of sea animals.
        steps:
          - title: Give each rock a water depth
            text: |
              Waves ripple sand in the shallows. Silt settles farther out, and mud where the seabed is hardly stirred.
          - title: Read the core in the order that it formed
            text: |
              The bottom layer is the oldest, so the spot began @{start} and ended @{finish}.
          - title: Describe the change
            text: |
              The water became @{key}, as the shoreline moved @{key == "deeper" ? "away inland" : "out toward this spot"}.
        takeaway: Settings that lie side by side on a coast become stacked layers when the shoreline moves.
  - id: rocks-remade
    title: Rocks Remade
    cards:
      - title: Changed without melting
        text: |
          Heat and pressure recrystallize solid rock into **metamorphic** rock. Squeezing lines up flat minerals into a layering called **foliation**.

          As the **grade** rises, the crystals grow. Shale becomes dull **slate**, then silky **phyllite**, then **schist** with visible mica flakes, and then **gneiss** with light and dark bands.

          Some minerals form only in a certain range of temperature and pressure, so they work as gauges. Both rise with depth. If the surface is at 10 °C and the rock warms by 20 °C per kilometer, 8 km down it is at $10 + 20 \times 8 = 170$ °C.
      - title: Any rock can become any other
        text: |
          The **rock cycle** names the processes that turn one kind of rock into another.

          - **Weathering and erosion** break exposed rock into sediment.
          - **Compaction and cementing** turn buried sediment into rock.
          - **Heat and pressure** change rock while it stays solid.
          - **Melting** makes magma, and **cooling** makes it igneous rock.

          There is no fixed route, and a deep rock must be uncovered before it can weather. The last process to remake a rock decides its class. A pebble is always older than the rock that encloses it.
    problems:
      - id: rank-by-grade
        title: Four samples from a mountain belt
        skill: 5
        prompt: |
          All four of these rocks began as the same shale. Order them from the lowest metamorphic grade to the highest.
        order:
          - text: Dull, and splits into flat plates
            why: This is slate, whose aligned crystals are still too small to reflect much light.
          - text: Silky sheen, but no visible flakes
            why: This is phyllite, whose micas have grown enough to shine.
          - text: Glitters with large mica flakes
            why: This is schist, in which more heat has made the micas visible.
          - text: Coarse, with light and dark bands
            why: This is gneiss, which was hot enough for its minerals to separate into layers.
        steps:
          - title: Find the feature that tracks temperature
            text: |
              Atoms move more easily in hotter rock, so crystals of the same parent rock grow larger as the grade rises.
          - title: Rank the three rocks by their micas
            text: |
              Microscopic micas leave slate dull. Larger ones give phyllite a sheen, and in schist each flake can be seen.
          - title: Place the banded rock
            text: |
              Separate bands need atoms to travel the farthest, so gneiss records the highest grade.
        takeaway: From slate to gneiss, rising grade brings coarser crystals and then banding.
      - id: label-the-cycle
        title: Arrows in the rock cycle
        skill: 6
        kind: recall
        prompt: |
          The diagram shows one route through the rock cycle. Match each arrow to its process.
        figures:
          - alt: Arrow P runs from granite to sand, Q from sand to sandstone, R from sandstone to gneiss, and S from gneiss back to granite.
            diagram: |
              rect 0,4 3.6,5.2 "Granite" fill red
              rect 6.4,4 10,5.2 "Sand" fill orange
              rect 6.4,0 10,1.2 "Sandstone" fill green
              rect 0,0 3.6,1.2 "Gneiss" fill purple
              arrow 3.8,4.6 6.2,4.6 "P" mid above
              arrow 8.2,3.8 8.2,1.4 "Q" mid right
              arrow 6.2,0.6 3.8,0.6 "R" mid above
              arrow 1.8,1.4 1.8,3.8 "S" mid left
              height 160
        match:
          - left: Arrow P
            right: Weathering and erosion
            why: Exposed granite crumbles into loose grains, which are carried away.
          - left: Arrow Q
            right: Compaction and cementing
            why: Burial packs the grains, and minerals from groundwater glue them together.
          - left: Arrow R
            right: Recrystallizing while solid
            why: Gneiss is metamorphic, so it forms by heat and pressure without melting.
          - left: Arrow S
            right: Melting and slow cooling
            why: Granite is a coarse igneous rock, so its material passed through a magma.
        steps:
          - title: Classify what each arrow produces
            text: |
              Sand is sediment, sandstone is sedimentary, gneiss is metamorphic and granite is igneous.
          - title: Take the two arrows that work near the surface
            text: |
              P breaks a rock into grains, and Q binds those grains into a rock again.
          - title: Separate the two that need heat
            text: |
              R stops short of melting. S goes through a liquid, which erases the old bands.
        takeaway: The product of a step in the rock cycle tells you which process made it.
      - id: depth-of-a-schist
        title: How deep a schist once lay
        skill: 5
        variants:
          - {T: 515, s: 15, g: 25}
          - {T: 560, s: 20, g: 30}
          - {T: 490, s: 10, g: 20}
        prompt: |
          Garnets in a schist show that it reached @{T} °C. At the time, the ground surface was at @{s} °C, and the crust warmed by @{g} °C for each kilometer of depth. How deep was the rock?
        number:
          answer: (T - s) / g
          decimals: 1
          unit: km
          slips:
            - value: T / g
              why: That starts the surface at 0 °C. Burial had to supply only the warming above @{s} °C.
            - value: (T + s) / g
              why: That adds the surface temperature, but it is already part of the @{T} °C.
        verify: near(ode(f(z, u) = g, 0, s, answer), T)
        steps:
          - title: Find the warming that burial supplied
            text: |
              The rock would be at @{s} °C with no burial at all, which leaves $@{T} - @{s} = @{T - s}$ °C.
          - title: Count the kilometers that this takes
            text: |
              Each one adds @{g} °C.
              $$\frac{@{T - s}}{@{g}} = @{(T - s) / g}\ \text{km}$$
          - title: Say what the outcrop implies
            text: |
              For the schist to be at the surface now, about @{(T - s) / g} km of rock must have been removed from above it.
        takeaway: A mineral's formation temperature gives its depth once you know how fast the crust warms downward.
      - id: three-forms-of-one-mineral
        title: A mineral as a pressure gauge
        skill: 5
        kind: chain
        variants:
          - {z: 6, T: 550, key: andalusite}
          - {z: 28, T: 550, key: kyanite}
          - {z: 18, T: 680, key: sillimanite}
        let:
          P: 27 * z
        prompt: |
          Three minerals have the same formula, and the graph shows where each is stable. A clay-rich rock recrystallizes at @{T} °C and a depth of @{z} km. Pressure rises by 27 megapascals (MPa) per kilometer. What grows in the rock?
        figures:
          - alt: Three boundaries meet at 500 °C and 380 MPa. They run to 200 °C at 0 MPa, 770 °C at 0 MPa, and 800 °C at 1000 MPa. Kyanite is at the upper left, andalusite at the bottom and sillimanite at the right.
            plot: |
              x 200..800 "Temperature (°C)" step=100
              y 0..1000 "Pressure (MPa)" step=200
              axes height=200
              line 200,0 500,380 800,1000 blue
              line 500,380 770,0 blue
              text 370,700 "Kyanite"
              text 490,90 "Andalusite"
              text 700,330 "Sillimanite"
        choice:
          pick: key
          options:
            - id: andalusite
              text: Andalusite
              why: Andalusite needs low pressure, and @{P} MPa is above the top of its field.
            - id: kyanite
              text: Kyanite
              why: At @{T} °C, kyanite needs more pressure than @{P} MPa.
            - id: sillimanite
              text: Sillimanite
              why: At @{P} MPa, sillimanite needs a higher temperature than @{T} °C.
            - id: all
              text: All three together
              why: Sharing a formula does not make them stable together. That happens only where the three lines meet.
        verify: 'p = 2750 * 9.8 * z / 1000; answer == (p > 380 + (T - 500) * 620 / 300 ? "kyanite" : (p < 380 - (T - 500) * 380 / 270 ? "andalusite" : "sillimanite"))'
        steps:
          - title: Turn the depth into the graph's quantity
            text: |
              The pressure comes from the weight of the rock above.
              $$27 \times @{z} = @{P}\ \text{MPa}$$
          - title: Plot the rock's conditions
            text: |
              Go across to @{T} °C and up to @{P} MPa. That point lies in the field of @{key}.
          - title: Interpret the setting
            text: |
              @{key == "andalusite" ? "Such heat at so shallow a depth points to a nearby body of magma" : (key == "kyanite" ? "High pressure with moderate heat points to deep burial in a collision of continents" : "Great heat at a middling depth points to the hot core of a mountain belt")}.
        takeaway: Which mineral grows depends on temperature and pressure together.
      - id: history-of-a-pebble
        title: The history of a banded pebble
        skill: 6
        kind: chain
        prompt: |
          A conglomerate holds rounded pebbles of gneiss, whose bands point in a different direction in each pebble. One thin vein of quartz runs straight through both the pebbles and the cement. Order the events, earliest first.
        order:
          - text: Deep squeezing forms the bands
            why: Bands made after the pebbles were gathered would all lie the same way.
          - text: Uplift and erosion expose the gneiss
            why: Gneiss forms far below the reach of weather and rivers.
          - text: A river rounds the fragments
            why: Fragments can be tumbled only once they have broken off an outcrop.
          - text: Buried gravel is cemented
            why: Cement locks the pebbles in place, so they were rounded before it.
          - text: Quartz fills a crack
            why: One crack crosses pebbles and cement, so they were already a single rock.
        steps:
          - title: Decide whether the bands are older than the pebbles
            text: |
              Squeezing the conglomerate would align all of its bands. They are jumbled, so each pebble brought its bands from an older rock.
          - title: Get the gneiss from depth into a gravel
            text: |
              It had to be uncovered, broken up and rolled along before it could be buried and cemented.
          - title: Place the vein
            text: |
              Loose gravel cannot hold a straight crack. The vein cuts the cement too, so it is the youngest feature.
        takeaway: A feature confined to a pebble is older than the rock, and one that crosses the cement is younger.
