skills:
  - Tell bacterial, plant and animal cells apart from what is observed
  - Work out how size changes a cell's surface-to-volume ratio
  - Infer what a cell does from the organelles that fill it
  - Follow a protein along the route out of a cell
  - Predict which way water moves across a membrane, and how much
  - Decide how a substance gets across a membrane
lessons:
  - id: kinds-and-sizes
    title: Kinds and Sizes of Cells
    cards:
      - title: Three kinds of cell
        text: |
          Cells of every kind have a membrane, ribosomes and DNA. **Bacteria** are prokaryotes, with no nucleus. Plants and animals are eukaryotes.

          | Feature | Bacterium | Plant | Animal |
          |---|---|---|---|
          | Nucleus | No | Yes | Yes |
          | Mitochondria | No | Yes | Yes |
          | Wall | Usually | Yes | No |

          Plant walls are made of cellulose, bacterial walls of peptidoglycan, and the walls of fungi of chitin. Only the green parts of a plant have chloroplasts, and some bacteria photosynthesize without any.
      - title: Why cells stay small
        text: |
          Food and oxygen enter through a cell's **surface**, but are used throughout its **volume**. A cube of side $s$ has six faces, so its surface is $6s^2$ and its volume is $s^3$.

          For a side of 1 µm the ratio is $6/1 = 6$. For a side of 2 µm it is $24/8 = 3$. The larger cell has more surface in all, but only half as much for each unit of volume.
        figures:
          - alt: A cube of side 1 micrometer beside a cube of side 2 micrometers.
            diagram: |
              height 110
              rect 0,0 1,1 "1 µm" "" "" "" blue fill
              polygon 0,1 0.35,1.3 1.35,1.3 1,1 blue
              polygon 1,0 1.35,0.3 1.35,1.3 1,1 blue
              rect 3,0 5,2 "2 µm" "" "" "" blue fill
              polygon 3,2 3.7,2.6 5.7,2.6 5,2 blue
              polygon 5,0 5.7,0.6 5.7,2.6 5,2 blue
    problems:
      - id: name-the-cell
        title: A cell under the microscope
        skill: 1
        variants:
          - {obs: 'has a nucleus, mitochondria and a cellulose wall, but no chloroplasts', key: plant, one: 'It has a nucleus, so it is a eukaryote and not a bacterium.', two: 'A wall rules out an animal, and cellulose points to a plant, not a fungus.', three: 'Cells in roots and other parts that get no light have no chloroplasts, so their absence does not count against a plant.'}
          - {obs: 'is green and releases oxygen in the light. It has a wall and ribosomes, and its DNA lies free in the cytoplasm', key: bact, one: 'Its DNA is not enclosed in a nucleus, so it is a prokaryote.', two: 'Most bacteria have a wall, so the wall fits a bacterium as well as it would a plant.', three: 'The green color suggests a plant, but cyanobacteria also photosynthesize, without any chloroplasts.'}
          - {obs: 'is tiny and swims with a flagellum. It has a nucleus and mitochondria, and no wall', key: anim, one: 'It has a nucleus, so it is a eukaryote and not a bacterium.', two: 'The cells of an oak or a mushroom have walls, and none of them swims. That leaves the animal.', three: 'Small size and a flagellum suggest a bacterium, but a sperm cell has both.'}
        prompt: |
          A cell @{obs}. Which could be its source?
        choice:
          pick: key
          options:
            - id: plant
              text: An oak tree
              why: '@{key == "bact" ? "Plants are not the only organisms that photosynthesize, and a green plant cell keeps its chromosomes in a nucleus." : "An oak has walled cells, and none of its cells has a flagellum."}'
            - id: bact
              text: A bacterial colony
              why: Bacteria have neither a nucleus nor mitochondria.
            - id: anim
              text: A frog
              why: Animal cells have no wall.
            - id: fung
              text: A mushroom
              why: A mushroom's cells have both a nucleus and a wall made of chitin.
        steps:
          - title: Look at where the DNA is kept
            text: |
              @{one}
          - title: Look at the outside of the cell
            text: |
              @{two}
          - title: Account for the misleading feature
            text: |
              @{three}
        takeaway: Classify a cell by its nucleus and wall, since color, size and movement can mislead.
      - id: box-ratio
        title: Surface and volume of a box-shaped cell
        skill: 2
        variants:
          - {l: 20, w: 10, h: 10}
          - {l: 10, w: 5, h: 4}
          - {l: 40, w: 20, h: 16}
        let:
          A: 2 * (l * w + l * h + w * h)
          V: l * w * h
        prompt: |
          A plant cell is shaped like the box shown. What is its surface-to-volume ratio?
        figures:
          - alt: A box is @{l} micrometers long, @{h} high and @{w} deep.
            diagram: |
              height 130
              rect 0,0 5,2.2 "@{l} µm" "" "" "@{h} µm" green fill
              polygon 0,2.2 1.3,3.2 6.3,3.2 5,2.2 green
              polygon 5,0 6.3,1 6.3,3.2 5,2.2 "@{w} µm" "" "" "" green
        number:
          answer: A / V
          unit: µm² per µm³
          slips:
            - value: A / 2 / V
              why: That counts only the three faces in view. Each has a twin on the far side.
            - value: V / A
              why: That divides the volume by the surface, which is the ratio upside down.
        verify: near(answer, 2 / l + 2 / w + 2 / h)
        steps:
          - title: Add up the faces
            text: |
              A box has three pairs of matching faces, with areas of @{l * w}, @{l * h} and @{w * h} µm².
              $$2(@{l * w} + @{l * h} + @{w * h}) = @{A}$$
          - title: Find the volume
            text: |
              Multiply the three edges to get cubic micrometers.
              $$@{l} \times @{w} \times @{h} = @{V}$$
          - title: Share the surface among the volume
            text: |
              This is the membrane, in µm², that serves each µm³ of the cell.
              $$\frac{@{A}}{@{V}} = @{A / V}$$
        takeaway: The surface-to-volume ratio is the amount of membrane that serves each unit of a cell's contents.
      - id: one-test-for-two-cells
        title: Choosing a useful stain
        skill: 1
        kind: chain
        variants:
          - {x: 'walled bacteria', y: 'onion root cells', key: mito, has: 'Both have a wall. Only the onion cells, as eukaryotes, have mitochondria.', res: mitochondria}
          - {x: 'human cheek cells', y: 'onion root cells', key: wall, has: 'Both are eukaryotes, so both have mitochondria. Only the onion cells have a wall.', res: cell walls}
        prompt: |
          A tube holds ground-up cells, too broken to be recognized by shape. They are either @{x} or @{y}. A test for which of these would tell the two possibilities apart?
        choice:
          pick: key
          options:
            - id: mito
              text: Mitochondria
              why: Plant cells respire with mitochondria just as animal cells do, so both would test positive.
            - id: wall
              text: Cell wall of any kind
              why: These bacteria and the onion cells both have walls, although of different materials.
            - id: chl
              text: Chloroplasts
              why: A root grows in the dark and has no chloroplasts, so both would test negative.
            - id: rib
              text: Ribosomes of any kind
              why: Both kinds of cell make proteins on ribosomes, so both would test positive.
        steps:
          - title: Decide what makes a test useful
            text: |
              It must look for something that one kind of cell has and the other lacks.
          - title: Discard what both have or both lack
            text: |
              Both have ribosomes. Neither has chloroplasts, because a root does not photosynthesize.
          - title: Compare the two features that remain
            text: |
              @{has} So test for @{res}.
        takeaway: A feature identifies a cell only if the alternative lacks it.
      - id: growing-egg
        title: Traffic through a growing cell's membrane
        skill: 2
        kind: chain
        variants:
          - {a: 20, b: 60}
          - {a: 25, b: 100}
          - {a: 20, b: 100}
        let:
          k: b / a
        prompt: |
          A developing egg cell grows from @{a} µm to @{b} µm across, keeping its shape. Each cubic micrometer of it uses oxygen at the same rate as before. Compared with before, how much oxygen must now cross **each square micrometer** of its membrane every second?
        choice:
          show: '@{frac(it)} times as much'
          right: {value: k}
          wrong:
            - value: k^3
              why: That is the rise in the whole cell's demand, but there is also more membrane to share it.
            - value: k^2
              why: That is the rise in the area of the membrane, not in the load on each part of it.
            - value: 1 / k
              why: That is the change in surface per unit of volume. With less surface for each unit, each patch must carry more.
        verify: load(d) = (pi * d^3 / 6) / (pi * d^2); near(answer, load(b) / load(a))
        steps:
          - title: Find the factor by which lengths grow
            text: |
              The cell is $@{b}/@{a} = @{k}$ times as wide in every direction.
          - title: Scale the demand and the membrane
            text: |
              Demand follows the volume, which grows by $@{k}^3 = @{k^3}$. The membrane is an area, so it grows by only $@{k}^2 = @{k^2}$.
          - title: Share the demand over the membrane
            text: |
              Each square micrometer's load is multiplied by
              $$\frac{@{k^3}}{@{k^2}} = @{k}$$
        takeaway: As a cell grows, its needs outrun its surface, so each patch of membrane must work harder.
      - id: largest-cell
        title: The largest cell that can feed itself
        skill: 2
        kind: chain
        variants:
          - {u: 10, d: 3}
          - {u: 8, d: 4}
          - {u: 25, d: 5}
        prompt: |
          In a model of a cube-shaped cell, each µm² of membrane can take in at most @{u} units of food a second. Each µm³ of the cell needs @{d} units a second. All six faces absorb food. What is the greatest side length at which the cell can meet its needs?
        number:
          answer: 6 * u / d
          unit: µm
          slips:
            - value: u / d
              why: That lets food enter through one face only. A cube has six.
            - value: 6 * d / u
              why: That swaps supply and demand. A hungrier cell must be smaller, not larger.
        verify: near(answer, root(f(x) = u * 6 * x^2 - d * x^3, 0.5, 200))
        steps:
          - title: Write the supply and the demand for any size
            text: |
              A cube of side $s$ has a surface of $6s^2$, which can take in $@{6 * u}s^2$ units. Its volume of $s^3$ needs $@{d}s^3$ units.
          - title: Find where demand catches up
            text: |
              Demand grows faster, so the limit is where the two are equal.
              $$@{d}s^3 = @{6 * u}s^2$$
          - title: Solve for the side
            text: |
              Dividing both sides by $s^2$ leaves $@{d}s = @{6 * u}$.
              $$s = \frac{@{6 * u}}{@{d}} = @{6 * u / d}$$
              A cell wider than @{6 * u / d} µm would go hungry.
        takeaway: A cell reaches its size limit when its surface can only just supply its volume.
  - id: organelles-at-work
    title: Organelles at Work
    cards:
      - title: A cell is equipped for its job
        text: |
          Most cells have the same organelles, but in very different amounts.

          **Mitochondria** supply ATP for movement and for pumping. **Rough endoplasmic reticulum** (rough ER) is covered in ribosomes and makes proteins for export. **Smooth ER** makes lipids, including steroid hormones, and breaks down drugs. **Lysosomes** digest what the cell engulfs. **Chloroplasts** make sugar in the light.

          The tail of a sperm beats for hours, so its base is wrapped in mitochondria.
      - title: The export route
        text: |
          A protein for export is threaded into the rough ER as a ribosome builds it. A bubble of membrane, a **vesicle**, takes it to the **Golgi apparatus** to be finished and sorted. Another vesicle then fuses with the cell membrane and opens to the outside (**exocytosis**).

          Proteins for the cell membrane and for lysosomes also pass through the ER and Golgi. Those that work in the cytosol, the fluid around the organelles, are made on **free ribosomes** and skip this route.
        figures:
          - alt: The rough ER leads to the Golgi, which sends proteins to the outside, to the cell membrane or to lysosomes.
            graph: |
              digraph {
                node [shape=box]; ranksep=0.25; nodesep=0.15
                "Rough ER" -> Golgi; Golgi -> Outside; Golgi -> Membrane; Golgi -> Lysosome
              }
    problems:
      - id: cells-and-equipment
        title: Four cells and their equipment
        skill: 3
        prompt: |
          Match each cell to the organelle that its job requires in unusual amounts.
        match:
          - left: A hummingbird's flight muscle cell
            right: Mitochondria
            why: Constant contraction uses ATP very quickly.
          - left: A white blood cell that eats bacteria
            right: Lysosomes
            why: Their enzymes digest whatever the cell engulfs.
          - left: A gland cell that secretes silk protein
            right: Rough ER
            why: Proteins for export are made by ribosomes on the rough ER.
          - left: An ovary cell that makes a steroid
            right: Smooth ER
            why: Steroids are lipids, and the smooth ER has enzymes that make them.
        steps:
          - title: Reduce each job to a chemical task
            text: |
              The muscle cell spends energy, the white blood cell digests, and the other two make something for export.
          - title: Place the energy supply and the digestion
            text: |
              Mitochondria make ATP for the muscle. Lysosomes break down the bacteria.
          - title: Separate the two exporters by their products
            text: |
              Silk is a protein, so it needs the ribosomes of the rough ER. A steroid is a lipid, so it needs smooth ER.
        takeaway: Ask what a cell makes or spends, then find the organelle that does that chemistry.
      - id: milk-protein-route
        title: A milk protein leaves its cell
        skill: 4
        kind: recall
        prompt: |
          A cell in a mammary gland makes the protein casein and secretes it into milk. Put the events in the life of one casein molecule in order.
        order:
          - text: A ribosome starts to join amino acids
            why: The chain must be started before it can be sent anywhere.
          - text: The chain passes into the rough ER
            why: The start of the growing chain directs its ribosome to the ER.
          - text: The Golgi modifies and sorts it
            why: The Golgi receives its proteins in vesicles from the ER.
          - text: A vesicle carries it toward the surface
            why: Secretory vesicles bud from the far side of the Golgi.
          - text: It is released by exocytosis
            why: The vesicle must reach the cell membrane to fuse with it.
        steps:
          - title: Start where proteins are built
            text: |
              A ribosome begins the chain. Because casein is for export, the ribosome docks on the ER and feeds the chain inside.
          - title: Follow it to be finished
            text: |
              Vesicles from the ER deliver it to the Golgi, which modifies it and packs it for its destination.
          - title: Get it across the cell membrane
            text: |
              A protein is too large to pass through. Its vesicle travels to the membrane, fuses with it and spills the casein outside.
        takeaway: A secreted protein travels from rough ER to Golgi to vesicle to the outside.
      - id: organelle-profile
        title: A job from a cell's measurements
        skill: 3
        kind: chain
        variants:
          - {v: [1.1, 5.5, 0.7, 0.9], key: anti, top: rough ER, does: 'The rough ER makes proteins that will leave the cell.', res: 'Antibodies are secreted proteins.'}
          - {v: [4.5, 0.8, 0.9, 1.1], key: salt, top: mitochondria, does: 'Mitochondria make ATP, so this cell spends a great deal of energy, and not on making a product.', res: 'Pumping salt against its gradient uses ATP constantly.'}
          - {v: [1.4, 0.6, 5.8, 1.0], key: ster, top: smooth ER, does: 'The smooth ER makes lipids.', res: 'Steroid hormones are lipids, so they need no rough ER although they are secreted.'}
        prompt: |
          The graph shows an animal cell's mitochondria, rough ER, smooth ER and lysosomes, where 1 is the amount in a typical cell of the same size. What is this cell's most likely job?
        figures:
          - alt: Relative amounts are @{v[1]} for mitochondria, @{v[2]} for rough ER, @{v[3]} for smooth ER and @{v[4]} for lysosomes.
            plot: |
              categories "Mito." "Rough ER" "Smooth ER" "Lyso."
              y 0..6 "Relative amount" step=1
              axes height=140
              bars @{v[1]} @{v[2]} @{v[3]} @{v[4]}
        choice:
          pick: key
          options:
            - id: anti
              text: Secreting antibodies
              why: Antibodies are exported proteins, but this cell has less rough ER than a typical one.
            - id: salt
              text: Pumping salt out of the blood
              why: Pumping would call for many mitochondria. It would not explain such a large amount of ER.
            - id: ster
              text: Secreting a steroid hormone
              why: Steroids are made with the smooth ER, and this cell has less of that than a typical one.
            - id: eat
              text: Digesting worn-out blood cells
              why: That would need many lysosomes, and this cell has about the usual amount.
        steps:
          - title: Find what is unusual about the cell
            text: |
              Three bars are near 1. The one for @{top} stands out, at about @{max(v)} times the typical amount.
          - title: Recall what that organelle provides
            text: |
              @{does}
          - title: Find the job that needs it most
            text: |
              @{res}
        takeaway: The organelle that a cell has in excess points to its main job.
      - id: golgi-blocked
        title: A drug that stops vesicles
        skill: 4
        kind: chain
        variants:
          - {ok: An enzyme that splits sugar in the cytosol, short: The enzyme of the cytosol, sec: A protein hormone that enters the blood, mem: An ion channel in the cell membrane}
          - {ok: A protein of the cytoskeleton, short: The protein of the cytoskeleton, sec: A digestive enzyme that enters the gut, mem: A receptor on the cell's surface}
        prompt: |
          A drug stops all vesicles from traveling from the rough ER to the Golgi. Ribosomes still work. Which newly made protein will still reach the place where it does its job?
        choice:
          right: '@{ok}'
          wrong:
            - text: '@{sec}'
              why: It is made, but it is trapped in the ER. Secretory vesicles come from the Golgi.
            - text: '@{mem}'
              why: It is not released, but it still reaches the surface in the membrane of a vesicle from the Golgi.
            - text: An enzyme that works inside lysosomes
              why: It stays within the cell, but the Golgi must sort it and send it to a lysosome.
        steps:
          - title: List the places that the Golgi supplies
            text: |
              It sends proteins to the outside, to the cell membrane and to lysosomes.
          - title: Cut off its deliveries
            text: |
              Proteins for all three places begin in the rough ER. With no vesicles to the Golgi, they pile up there.
          - title: Look for a protein that never enters the ER
            text: |
              @{short} is made on a free ribosome and released straight into the cytosol, where it is needed.
        takeaway: Secreted, surface and lysosomal proteins all share one route, and proteins of the cytosol avoid it.
      - id: which-side-faces-out
        title: After a vesicle fuses
        skill: 4
        kind: chain
        variants:
          - {inn: P, out: Q}
          - {inn: Q, out: P}
        prompt: |
          A protein is fixed across the membrane of a vesicle from the Golgi, with its ends P and Q as shown. It cannot flip over. Where are its ends after the vesicle fuses with the cell membrane?
        figures:
          - alt: A vesicle lies in the cytosol below the cell membrane. A protein crosses the vesicle's membrane, with end @{inn} inside the vesicle and end @{out} in the cytosol.
            diagram: |
              height 170
              line 0,4.2 8,4.2 blue thick
              text 1.2,4.7 "Outside"
              text 1.2,3.6 "Cytosol"
              circle 4,1.5 1.5 blue thick
              line 4.8,1.5 6.2,1.5 orange thick
              text 4.4,1.5 "@{inn}"
              text 6.6,1.5 "@{out}"
              arrow 4,3.15 4,4
        choice:
          right: '@{inn} is outside the cell, and @{out} is in the cytosol'
          wrong:
            - text: '@{out} is outside the cell, and @{inn} is in the cytosol'
              why: That equates the outside of the vesicle with the outside of the cell. The vesicle's outer face touches cytosol, and always will.
            - text: Both ends are outside, as the protein is released
              why: Only cargo that is loose inside the vesicle floats away. This protein is anchored in the membrane.
            - text: Both ends are in the cytosol, below the membrane
              why: The vesicle's membrane becomes part of the cell membrane, so the protein still crosses it.
        steps:
          - title: Note what each end touches now
            text: |
              End @{inn} is in the fluid inside the vesicle. End @{out} is in the cytosol.
          - title: Open the vesicle as exocytosis does
            text: |
              The two membranes join, and the vesicle opens outward like a pocket being flattened. Its contents, and its inner face, now meet the outside.
          - title: Follow the two ends
            text: |
              End @{inn} was on the inner face, so it is now outside the cell. End @{out} has crossed no membrane and is still in the cytosol.
        takeaway: The inside of a vesicle becomes the outside of the cell.
  - id: crossing-membranes
    title: Crossing the Membrane
    cards:
      - title: Downhill is free
        text: |
          A membrane has an oily core. Small nonpolar molecules pass straight through by **simple diffusion**. Ions and polar molecules such as sugars need a channel or carrier protein, which is **facilitated diffusion**. Both kinds go from higher to lower concentration, and cost the cell nothing.

          Going from lower to higher concentration needs energy, usually from ATP. That is **active transport**. Anything too large for a protein, such as a whole microbe, is wrapped in membrane and brought in by **endocytosis**.
      - title: Water follows solute
        text: |
          When a solute cannot cross a membrane, water moves instead, toward the side with more dissolved **particles** per liter. This is **osmosis**, and it is faster when the difference is larger. A salt such as NaCl splits into two ions, so it counts twice.

          An animal cell swells or shrinks until its concentration matches that outside. Its amount of solute stays fixed, so if the outside becomes twice as concentrated, the cell's water falls to half.
        figures:
          - alt: A membrane separates a side with three solute particles from a side with nine. An arrow shows water moving toward the side with nine.
            diagram: |
              height 110
              rect 0,0 8,3 gray
              line 4,0 4,3 dashed
              point 0.8,0.6 orange
              point 1.3,2.3 orange
              point 2.7,0.7 orange
              point 4.8,0.5 orange
              point 5.4,2.5 orange
              point 5.9,0.8 orange
              point 6.1,1.7 orange
              point 6.6,2.5 orange
              point 6.8,0.4 orange
              point 7,1.3 orange
              point 7.5,2.1 orange
              point 7.6,0.7 orange
              arrow 2.6,1.5 5.2,1.5 "Water" blue tail above
    problems:
      - id: four-crossings
        title: Four substances enter a cell
        skill: 6
        prompt: |
          Match each movement into a cell to the way in which it happens.
        match:
          - left: O₂, from high to low concentration
            right: Simple diffusion
            why: A small nonpolar molecule dissolves through the oily core.
          - left: Glucose, from high to low concentration
            right: Facilitated diffusion
            why: It moves downhill, but it is too polar to cross without a carrier.
          - left: Iodide ions, from low to high concentration
            right: Active transport
            why: Building up a concentration takes energy.
          - left: A whole yeast cell, into an amoeba
            right: Endocytosis
            why: It is far too large for any transport protein.
        steps:
          - title: Check the size of each cargo
            text: |
              A yeast cell cannot fit through a protein, so the amoeba must wrap it in membrane.
          - title: Check the direction of the other three
            text: |
              Only iodide moves toward the higher concentration, so only iodide needs active transport.
          - title: Ask which can dissolve in the membrane
            text: |
              Nonpolar O₂ can, and crosses unaided. Polar glucose cannot, and needs a carrier.
        takeaway: Size, direction and polarity together decide how a substance crosses a membrane.
      - id: four-bags
        title: Four bags in four beakers
        skill: 5
        variants:
          - {P: [0.6, 0.6], Q: [0.4, 0], R: [0.2, 0.5], S: [0.8, 0.6], a: Q, b: S, c: P, d: R}
          - {P: [0.9, 0.8], Q: [0.6, 0.9], R: [0.5, 0.1], S: [0.2, 0.2], a: R, b: P, c: S, d: Q}
        prompt: |
          Four identical bags let water through but not sucrose. Each is filled with a sucrose solution and put in a beaker. The table gives the concentrations in mol/L.

          | Bag | In the bag | In the beaker |
          |---|---|---|
          | P | @{P[1]} | @{P[2]} |
          | Q | @{Q[1]} | @{Q[2]} |
          | R | @{R[1]} | @{R[2]} |
          | S | @{S[1]} | @{S[2]} |

          Order the bags by their change in mass after ten minutes, from the greatest **gain** to the greatest **loss**.
        order:
          - text: Bag @{a}
            why: It exceeds its beaker's concentration by the most, so water enters fastest.
          - text: Bag @{b}
            why: It holds the strongest solution, but that is only a little stronger than its beaker's.
          - text: Bag @{c}
            why: The two sides match, so there is no net flow.
          - text: Bag @{d}
            why: Its beaker is the more concentrated, so it loses water.
        steps:
          - title: Decide what drives the flow
            text: |
              Water moves toward the more concentrated side, at a rate set by the **difference** across the bag.
          - title: Subtract outside from inside
            text: |
              In mol/L, the differences are $@{fix(P[1] - P[2], 1)}$ for P, $@{fix(Q[1] - Q[2], 1)}$ for Q, $@{fix(R[1] - R[2], 1)}$ for R and $@{fix(S[1] - S[2], 1)}$ for S.
          - title: Rank the differences
            text: |
              A positive difference draws water in. So @{a} gains most, @{b} gains a little, @{c} stays the same and @{d} loses.
        takeaway: Osmosis depends on the difference in concentration, not on how strong either solution is.
      - id: which-costs-energy
        title: Which movement costs energy
        skill: 6
        kind: chain
        variants:
          - {o: [8, 2, 3], n: [3, 9, 7], key: Y}
          - {o: [2, 9, 3], n: [8, 4, 6], key: X}
          - {o: [7, 6, 9], n: [2, 3, 2], key: Z}
        prompt: |
          A cell steadily takes **in** substances X and Y, and sends substance Z **out**. All three are uncharged. The graph shows their concentrations. Which of these movements must the cell spend energy on?
        figures:
          - alt: Outside and inside the cell, X is at @{o[1]} and @{n[1]} mmol/L, Y is at @{o[2]} and @{n[2]}, and Z is at @{o[3]} and @{n[3]}.
            plot: |
              categories "X" "Y" "Z"
              y 0..10 "Concentration (mmol/L)" step=2
              axes height=140
              bars @{o[1]} @{o[2]} @{o[3]} "Outside"
              bars @{n[1]} @{n[2]} @{n[3]} "Inside"
        choice:
          pick: key
          options:
            - id: X
              text: Only that of X
              why: X enters from @{o[1]} to @{n[1]} mmol/L, which is downhill.
            - id: Y
              text: Only that of Y
              why: Y enters from @{o[2]} to @{n[2]} mmol/L, which diffusion can do at no cost.
            - id: Z
              text: Only that of Z
              why: Leaving a cell need not cost energy. Z goes from @{n[3]} inside to @{o[3]} mmol/L outside, which is downhill.
            - id: XY
              text: Those of X and Y
              why: Entering a cell costs energy only when the inside is the more concentrated, and that is not so for both.
        verify: 'up = [n[1] > o[1], n[2] > o[2], o[3] > n[3]]; answer == "X" ? up[1] : answer == "Y" ? up[2] : answer == "Z" ? up[3] : (up[1] and up[2])'
        steps:
          - title: Write each movement from its start to its end
            text: |
              X goes from @{o[1]} to @{n[1]} mmol/L, and Y from @{o[2]} to @{n[2]}. Z starts inside, so it goes from @{n[3]} to @{o[3]}.
          - title: Set aside the downhill movements
            text: |
              Two of them end at a lower concentration than they start from. Diffusion can do that with no help from ATP.
          - title: Identify the uphill movement
            text: |
              Only @{key} moves toward its higher concentration, so @{key} needs active transport.
        takeaway: Transport costs energy when it goes up a gradient, whether that is into the cell or out of it.
      - id: salt-against-sugar
        title: Salt on one side, sugar on the other
        skill: 5
        kind: chain
        variants:
          - {s: 0.2, g: 0.3, key: left}
          - {s: 0.1, g: 0.3, key: right}
          - {s: 0.2, g: 0.4, key: none}
        prompt: |
          The membrane in this tank lets only water through. Assume that each NaCl separates fully into two ions, while glucose stays whole. What happens at first?
        figures:
          - alt: A tank is divided by a membrane, with equal levels on both sides. The left holds @{s} mol/L NaCl, and the right holds @{g} mol/L glucose.
            diagram: |
              height 120
              rect 0,0 8,2.4 blue fill thin
              line 0,3.2 0,0 8,0 8,3.2 thick
              line 4,0 4,3.2 dashed
              text 2,1.2 "NaCl" "@{s} mol/L"
              text 6,1.2 "Glucose" "@{g} mol/L"
        choice:
          pick: key
          options:
            - id: left
              text: The level rises on the NaCl side
              why: That needs more particles on the salt side, but it has @{2 * s} mol/L against @{g}.
            - id: right
              text: The level rises on the glucose side
              why: That compares @{g} with @{s}, but the salt gives two ions, for @{2 * s} mol/L of particles.
            - id: none
              text: Water crosses equally in both directions
              why: That needs equal concentrations of particles, and these are @{2 * s} and @{g} mol/L.
            - id: stop
              text: No water crosses in either direction
              why: Water molecules keep crossing both ways whatever the concentrations. Only the net flow can be zero.
        verify: 'gap = s + s - g; answer == (abs(gap) < 0.001 ? "none" : gap > 0 ? "left" : "right")'
        steps:
          - title: Count the dissolved particles on each side
            text: |
              Each NaCl gives one Na⁺ and one Cl⁻, so the left has $2 \times @{s} = @{2 * s}$ mol/L. The right has @{g} mol/L.
          - title: Compare the two sides
            text: |
              Only the number of particles matters, not their kind or size. @{key == "none" ? "The two sides are equally concentrated." : key == "left" ? "The salt side is the more concentrated." : "The glucose side is the more concentrated."}
          - title: Follow the water
            text: |
              @{key == "none" ? "Water still crosses, but equally fast each way, so neither level changes." : "Water crosses both ways, but more of it moves toward the concentrated side, and that level rises."}
        takeaway: To predict osmosis, count dissolved particles, with each ion counting as one.
      - id: final-cell-water
        title: How far a cell swells or shrinks
        skill: 5
        kind: chain
        variants:
          - {V: 60, c: 400}
          - {V: 60, c: 250}
          - {V: 70, c: 500}
        prompt: |
          A red blood cell holds @{V} µm³ of water, with dissolved particles at 300 mmol/L. It is put in a large volume of a solution with particles at @{c} mmol/L. Only water can cross its membrane, and it does not burst. How much water does it hold once its size is steady?
        number:
          answer: V * 300 / c
          unit: µm³
          slips:
            - value: V * c / 300
              why: That moves the water the wrong way. It flows toward the more concentrated side.
            - value: V * 300 / ((300 + c) / 2)
              why: That has the two concentrations meet halfway. One tiny cell cannot change the large volume outside.
        verify: near(answer, ode(f(t, y) = 300 * V / y - c, 0, V, 10), 0.001)
        steps:
          - title: Decide which way the water moves
            text: |
              The solution is @{c > 300 ? "more concentrated than the cell, so water leaves" : "less concentrated than the cell, so water enters"}.
          - title: Find when the net flow stops
            text: |
              With no wall to resist, it stops only when the inside is also at @{c} mmol/L.
          - title: Keep the amount of solute fixed
            text: |
              No particles cross, so concentration times volume is the same before and after.
              $$@{c}\,V = 300 \times @{V}$$
              $$V = \frac{@{300 * V}}{@{c}} = @{V * 300 / c}$$
              The cell ends with @{V * 300 / c} µm³ of water.
        takeaway: An animal cell gains or loses water until its fixed stock of solute is as concentrated as the outside.
