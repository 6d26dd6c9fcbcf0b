skills:
  - Follow a virus through its lytic and lysogenic cycles
  - Use the features of a microbe's cells to find its domain
  - Classify an organism by where it gets energy and carbon
  - Tell fungi from protists by how they are built and how they feed
  - Trace the adaptations that took plants onto dry land
  - Use an animal's body plan to find its phylum
lessons:
  - id: viruses-and-domains
    title: Viruses and the Three Domains
    cards:
      - title: Two ways to use a host
        text: |
          A virus is a set of genes in a protein coat. It has no ribosomes, so it can multiply only inside a cell. A **phage** is a virus of bacteria.

          In the **lytic cycle**, a phage attaches and injects its DNA. The cell makes viral parts, these assemble, and the cell bursts.

          In the **lysogenic cycle**, the DNA instead joins the host's chromosome as a silent **prophage**, and is copied whenever the cell divides. Stress, such as ultraviolet light, can make it leave the chromosome and turn lytic.
      - title: Three domains
        text: |
          **Eukarya** have a nucleus. **Bacteria** and **Archaea** do not, and look alike under a microscope, but their chemistry differs.

          | Feature | Bacteria | Archaea | Eukarya |
          |---|---|---|---|
          | Nucleus | No | No | Yes |
          | Peptidoglycan wall | Usually | No | No |
          | Links in membrane lipids | Ester | Ether | Ester |

          Habitat is a poor guide. Some bacteria live in hot springs, and many archaea live in ordinary soil and seawater.
    problems:
      - id: lytic-steps
        title: Half an hour in an infected cell
        skill: 1
        kind: recall
        prompt: |
          A phage infects a bacterium and destroys it within half an hour. Put the events in order.
        order:
          - text: Tail fibers bind the cell's surface
            why: The phage must recognize a host before it can infect it.
          - text: Viral DNA enters the cytoplasm
            why: It is injected by the attached phage, whose coat stays outside.
          - text: Host ribosomes make coat proteins
            why: They need instructions from the viral genes.
          - text: DNA is packed into new coats
            why: The parts must be made before they can be assembled.
          - text: The cell wall breaks open
            why: Bursting ends all production, so it comes when the new phages are complete.
        steps:
          - title: Get the viral genes inside
            text: |
              The phage binds a molecule on the surface and injects its DNA.
          - title: Use the host's machinery
            text: |
              The cell copies that DNA and makes coat proteins from it. The parts then come together as new phages.
          - title: Let the new phages out
            text: |
              A viral enzyme weakens the wall, and the cell bursts.
        takeaway: A lytic virus attaches, enters, has its parts made, assembles and breaks out.
      - id: which-domain
        title: Placing a new microbe
        skill: 2
        variants:
          - {home: a hot spring at 75 °C, nuc: 'No', pep: 'Yes', lip: Ester, key: bac, one: 'There is no nucleus, so it is either a bacterium or an archaeon.', two: 'Only bacteria make peptidoglycan, and ester-linked lipids agree. Living in a hot spring does not make it an archaeon.'}
          - {home: cool garden soil, nuc: 'No', pep: 'No', lip: Ether, key: arc, one: 'There is no nucleus, so it is either a bacterium or an archaeon.', two: 'Ether-linked lipids with no peptidoglycan mark an archaeon. Many archaea live in mild places.'}
          - {home: a very salty lake, nuc: 'Yes', pep: 'No', lip: Ester, key: euk, one: 'It has a nucleus, which only eukaryotes do.', two: 'Ester-linked lipids with no peptidoglycan fit a eukaryote too. Being a single cell in a harsh place does not make it a prokaryote.'}
        prompt: |
          A microbe is collected from @{home}.

          | Feature | Result |
          |---|---|
          | Ribosomes | Yes |
          | Nucleus | @{nuc} |
          | Peptidoglycan | @{pep} |
          | Links in membrane lipids | @{lip} |

          Where does it belong?
        choice:
          pick: key
          options:
            - id: bac
              text: In the Bacteria
              why: '@{key == "euk" ? "Not every microbe is a bacterium. This one has a nucleus." : "Lacking a nucleus is not enough. Its ether-linked lipids and lack of peptidoglycan point away from bacteria."}'
            - id: arc
              text: In the Archaea
              why: A harsh habitat does not identify an archaeon. Archaea have ether-linked lipids, and this microbe does not.
            - id: euk
              text: In the Eukarya
              why: A eukaryote keeps its DNA in a nucleus, and this cell has none.
            - id: vir
              text: Among the viruses
              why: It has its own ribosomes, so it is a cell.
        steps:
          - title: Check that it is a cell
            text: |
              It has ribosomes, which no virus does, so it belongs to one of the three domains.
          - title: Look for a nucleus
            text: |
              @{one}
          - title: Read the chemistry, not the habitat
            text: |
              @{two}
        takeaway: A nucleus marks a eukaryote, and wall and membrane chemistry separate the other two domains.
      - id: hidden-phage-steps
        title: A virus that waits
        skill: 1
        kind: chain
        prompt: |
          A single bacterium is infected by one phage, yet grows into a healthy colony. After a flash of ultraviolet light, nearly every cell in the colony bursts and releases phages. Put the events that explain this in order.
        order:
          - text: Phage DNA is injected into a cell
            why: This is the only infection in the whole story.
          - text: Phage DNA joins the chromosome
            why: As a silent prophage, it does the cell no harm.
          - text: Cell divisions copy the prophage
            why: Once it is part of the chromosome, every daughter inherits it.
          - text: DNA damage makes the prophage leave
            why: The ultraviolet light acts on a colony in which every cell is already a carrier.
          - text: New phages are assembled
            why: Coats are made only when the viral DNA has turned lytic.
        steps:
          - title: Explain why the infected cell survived
            text: |
              A lytic infection would have killed it. The injected DNA must have become a prophage.
          - title: Explain how every cell came to carry the virus
            text: |
              The cells did not infect one another. Each inherited the prophage with its chromosome as the colony grew.
          - title: Explain the effect of the light
            text: |
              Ultraviolet light damages DNA. That signal makes each prophage cut itself out and begin the lytic cycle.
        takeaway: A prophage spreads by its host's own divisions, and turns lytic when the host is in trouble.
      - id: count-the-archaea
        title: A census of seawater
        skill: 2
        kind: chain
        variants:
          - {N: 500, nuc: 20, est: 380}
          - {N: 800, nuc: 50, est: 650}
          - {N: 640, nuc: 40, est: 460}
        prompt: |
          A sample of deep seawater holds @{N} cells. Of these, @{nuc} have a nucleus. In all, @{est} have ester-linked membrane lipids, and the rest have ether-linked ones. Assume that each cell is typical of its domain. What percentage of the **prokaryotes** (the cells with no nucleus) are bacteria?
        number:
          answer: 100 * (est - nuc) / (N - nuc)
          unit: '%'
          slips:
            - value: 100 * est / (N - nuc)
              why: That counts every cell with ester links as a bacterium, but the @{nuc} eukaryotes have them too.
            - value: 100 * (est - nuc) / N
              why: That is the bacteria's share of all the cells, including the eukaryotes.
            - value: 100 * (N - est) / (N - nuc)
              why: That is the share with ether links, which are the archaea.
        verify: near((1 - answer / 100) * (N - nuc), N - est)
        steps:
          - title: Decide which domains each feature picks out
            text: |
              A nucleus marks only eukaryotes. Ester links are found in both bacteria and eukaryotes.
          - title: Count the bacteria
            text: |
              Take the eukaryotes out of the cells with ester links: $@{est} - @{nuc} = @{est - nuc}$.
          - title: Compare them with all the prokaryotes
            text: |
              There are $@{N} - @{nuc} = @{N - nuc}$ cells with no nucleus.
              $$\frac{@{est - nuc}}{@{N - nuc}} = @{100 * (est - nuc) / (N - nuc)}\%$$
        takeaway: A feature that two domains share identifies neither until it is combined with another.
      - id: phages-after-waiting
        title: The yield of a patient virus
        skill: 1
        kind: chain
        variants:
          - {g: 30, h: 2, B: 100}
          - {g: 20, h: 2, B: 50}
          - {g: 36, h: 3, B: 80}
        let:
          n: h * 60 / g
        prompt: |
          A newly formed bacterium carries one prophage. It and its descendants divide every @{g} minutes. Just after the division at @{h} hours, ultraviolet light sends every prophage into the lytic cycle. Each cell that bursts releases @{B} phages. How many phages are released in all?
        number:
          answer: 2^n * B
          slips:
            - value: B
              why: That leaves the prophage in one cell only. It is copied with the chromosome, so every descendant has it.
            - value: 2 * n * B
              why: That counts two cells for each round. Each round doubles the number, so the twos multiply.
        verify: answer == iterate(f(x) = x + x, B, h * 60 / g)
        steps:
          - title: Count the rounds of division
            text: |
              There are @{h * 60} minutes, so there are $@{h * 60}/@{g} = @{n}$ rounds.
          - title: Count the cells that carry the prophage
            text: |
              Each round doubles the cells, and both daughters inherit the viral DNA. That gives $2^@{n} = @{2^n}$ carriers.
          - title: Let them all burst
            text: |
              No phages are made until the lytic cycle starts, and then each cell makes a full batch.
              $$@{2^n} \times @{B} = @{2^n * B}$$
        takeaway: In the lysogenic cycle, a virus multiplies as fast as its host without making any new particles.
  - id: ways-of-feeding
    title: Ways of Making a Living
    cards:
      - title: Two questions about food
        text: |
          Every organism needs energy and carbon, and its name is built from the two sources.

          Energy comes from light (**photo-**) or from chemical reactions (**chemo-**). Carbon comes from CO₂ (**autotroph**) or from organic compounds that others made (**heterotroph**).

          An oak is a photoautotroph and you are a chemoheterotroph. Some prokaryotes mix these. A chemoautotroph, for example, can oxidize ammonia or sulfide for energy and use it to build sugar from CO₂ in total darkness.
      - title: Fungi digest, then absorb
        text: |
          **Fungi** are eukaryotes with cell walls of **chitin**. None can photosynthesize, and a wall prevents a cell from swallowing. So a fungus releases enzymes onto its food and **absorbs** the small molecules that result.

          Most grow as a network of threads called **hyphae**, which have a large surface for absorbing. Yeasts are fungi that live as single cells.
      - title: Protists are all the rest
        text: |
          **Protists** are the eukaryotes that are not plants, animals or fungi. They are many separate lineages, mostly single-celled.

          **Algae** photosynthesize with chloroplasts. **Protozoa**, such as amoebas, have no wall while they feed, and engulf their food. **Slime molds** engulf food too, although they make spores on stalks as fungi do. **Water molds** grow as absorbing threads, but have walls of cellulose. Looks can converge, so check both the wall and the way of feeding.
    problems:
      - id: four-livelihoods
        title: Four microbes and their food
        skill: 3
        prompt: |
          Match each microbe's way of life to its name.
        match:
          - left: Uses light, and builds its cells from CO₂
            right: Photoautotroph
            why: Light supplies the energy, and the carbon is inorganic.
          - left: Oxidizes iron, and builds its cells from CO₂
            right: Chemoautotroph
            why: A chemical reaction supplies the energy, and the carbon is inorganic.
          - left: Uses light, but needs fatty acids for carbon
            right: Photoheterotroph
            why: Light supplies the energy, but the carbon is already organic.
          - left: Lives on milk sugar in the dark
            right: Chemoheterotroph
            why: One organic compound supplies both the energy and the carbon.
        steps:
          - title: Find each source of energy
            text: |
              Two microbes use light, so their names begin with photo. Oxidizing iron and breaking down sugar are chemical reactions, so those begin with chemo.
          - title: Find each source of carbon
            text: |
              The two that use CO₂ are autotrophs. Fatty acids and milk sugar were made by other organisms, so their users are heterotrophs.
          - title: Join the two halves
            text: |
              The questions are independent. Using light does not make a microbe an autotroph, and living in the dark does not make it a heterotroph.
        takeaway: The first half of the name gives the source of energy, and the second gives the source of carbon.
      - id: fungus-or-not
        title: An organism from a rotting log
        skill: 4
        variants:
          - {obs: 'lives as single oval cells that bud. Each has a nucleus and a wall containing chitin, and absorbs sugar from its surroundings', key: fun, feed: 'It absorbs dissolved food, as fungi and water molds do.', wall: 'Its wall contains chitin, which marks a fungus.', trap: 'Single cells suggest a protist, but this is a yeast.'}
          - {obs: 'creeps along as a yellow mass with many nuclei and no wall, engulfing bacteria. Later it forms stalks that release spores', key: eat, feed: 'It engulfs whole bacteria, which a fungus cannot do.', wall: 'It feeds without a wall, which is what lets it flow around its prey.', trap: 'Spores on stalks suggest a fungus, but this is a slime mold.'}
          - {obs: 'grows as colorless threads with nuclei and cellulose walls, with no chitin. It releases enzymes and absorbs the products', key: abs, feed: 'It absorbs dissolved food, as fungi and water molds do.', wall: 'Its walls are cellulose with no chitin, so it is not a fungus.', trap: 'Threads suit any absorber, and have evolved more than once. This is a water mold.'}
        prompt: |
          An organism from a wet, rotting log @{obs}. What is it?
        choice:
          pick: key
          options:
            - id: fun
              text: A true fungus
              why: It resembles one, but a fungus feeds through a wall of chitin, and this organism does not.
            - id: eat
              text: A protist that ingests its food
              why: A cell that is enclosed in a wall cannot engulf anything. This one absorbs its food.
            - id: abs
              text: A protist that absorbs its food
              why: '@{key == "fun" ? "Being a single cell does not make it a protist. An absorber with a chitin wall is a fungus." : "It takes in whole bacteria, which is ingesting, not absorbing."}'
            - id: alg
              text: A protist that makes its own food
              why: That describes an alga, with chloroplasts. This organism takes in food from outside.
        steps:
          - title: See how it feeds
            text: |
              @{feed}
          - title: Check its wall
            text: |
              @{wall}
          - title: Set aside its outward appearance
            text: |
              @{trap}
        takeaway: A fungus is known by absorbing food through a chitin wall, not by looking like a mold.
      - id: growth-conditions
        title: What a microbe needs to grow
        skill: 3
        kind: chain
        variants:
          - {r: ['No', 'Yes', 'No', 'No'], key: ph, carb: 'It never grows with CO₂ as its only carbon, but it does grow with acetate. It is a heterotroph.', en: 'Acetate supports it only in the light, so light is its source of energy.', name: photoheterotroph}
          - {r: ['No', 'No', 'No', 'Yes'], key: ca, carb: 'It grows in a flask where CO₂ is the only carbon, so it is an autotroph.', en: 'That flask is dark, and light alone does nothing. The energy comes from oxidizing H₂.', name: chemoautotroph}
          - {r: ['No', 'Yes', 'Yes', 'No'], key: ch, carb: 'It never grows with CO₂ as its only carbon, but it does grow with acetate. It is a heterotroph.', en: 'Acetate supports it just as well in the dark, so acetate supplies the energy too.', name: chemoheterotroph}
          - {r: ['Yes', 'Yes', 'No', 'No'], key: pa, carb: 'It grows in a flask where CO₂ is the only carbon, so it is an autotroph.', en: 'It grows in both lit flasks and in neither dark one, so light is its source of energy.', name: photoautotroph}
        prompt: |
          A microbe is put in four flasks. All have minerals, O₂ and CO₂. Some also have acetate, an organic compound, or hydrogen gas (H₂), which releases energy when it is oxidized. Wherever the microbe grows, it grows equally well.

          | Lighting | Extra | Grows |
          |---|---|---|
          | Light | Nothing | @{r[1]} |
          | Light | Acetate | @{r[2]} |
          | Dark | Acetate | @{r[3]} |
          | Dark | H₂ | @{r[4]} |

          What kind of organism is it?
        choice:
          pick: key
          options:
            - id: pa
              text: A photoautotroph
              why: That would grow on light and CO₂ with nothing extra, and this microbe does not.
            - id: ph
              text: A photoheterotroph
              why: That would need light and acetate together, but this microbe grows in a flask that lacks at least one of them.
            - id: ca
              text: A chemoautotroph
              why: Nothing here shows that, since it does not grow in the dark on H₂ and CO₂.
            - id: ch
              text: A chemoheterotroph
              why: The one flask that offers organic food in the dark gives no growth.
        steps:
          - title: Ask whether it can grow without organic carbon
            text: |
              @{carb}
          - title: Ask where its energy comes from
            text: |
              @{en}
          - title: Combine the two answers
            text: |
              Naming the energy source and then the carbon source makes it a @{name}.
        takeaway: The simplest conditions in which an organism grows reveal its sources of energy and carbon.
      - id: clear-halo
        title: Food behind a barrier
        skill: 4
        kind: chain
        prompt: |
          A mold and an amoeba can each live on solid grains of starch, feeding in the usual way for its group. Each is now placed on a wet filter with the grains just beneath it. The pores let proteins and sugars through, but not cells, hyphae or grains. Which can still get food from the starch?
        choice:
          right: Only the mold, since it digests outside its cells
          wrong:
            - text: Only the amoeba, since it can move toward its food
              why: It must surround a grain to digest it, and neither it nor the grain can cross the filter.
            - text: Both, since both make enzymes that digest starch
              why: The amoeba's enzymes work inside its food vacuoles, so they never reach the grains.
            - text: Neither, since both must touch food to digest it
              why: A mold releases its enzymes, and they can diffuse to food that it does not touch.
        steps:
          - title: Recall where each organism digests
            text: |
              A mold, being a fungus, releases enzymes into its surroundings. An amoeba engulfs a particle and digests it in a vacuole.
          - title: See what must cross the filter for the mold
            text: |
              Its enzymes are proteins, so they pass down. The sugar that they free passes up and is absorbed.
          - title: See what must cross for the amoeba
            text: |
              It needs the whole grain, which cannot get through.
        takeaway: Fungi digest their food and then take it in, while amoebas take it in and then digest it.
      - id: sealed-cave
        title: Life in a sealed cave
        skill: 3
        kind: chain
        prompt: |
          A pitch-dark cave has been cut off from the surface's organic matter for thousands of years. Its air has O₂ and CO₂, and a spring brings in hydrogen sulfide (H₂S). Snails and insects thrive by grazing on mats of microbes. When mat samples are given labeled CO₂, they build it into sugar, but only while H₂S is present. What does each substance supply to these microbes?
        choice:
          right: H₂S supplies energy, and CO₂ supplies carbon
          wrong:
            - text: CO₂ supplies energy, and H₂S supplies carbon
              why: H₂S contains no carbon, and CO₂ is already fully oxidized, so it has no energy to give.
            - text: CO₂ supplies both the energy and the carbon
              why: Turning CO₂ into sugar takes energy, which is why it stops when H₂S is withheld.
            - text: Neither is a food, as both come from snail wastes
              why: Recycled wastes cannot power the cave, since energy is lost as heat on every pass. The H₂S comes from the spring.
        steps:
          - title: Follow the labeled atoms
            text: |
              Carbon from CO₂ ends up in sugar, so the microbes are autotrophs.
          - title: Look for what pays for that
            text: |
              Building sugar needs energy, and there is no light. It happens only with H₂S, which releases energy when it is oxidized.
          - title: Check against the whole cave
            text: |
              The spring keeps bringing new H₂S. These chemoautotrophs can therefore feed the animals indefinitely, as plants do at the surface.
        takeaway: Chemoautotrophs can be the producers of an ecosystem that gets no light.
  - id: plants-and-animals
    title: Plants and Animals
    cards:
      - title: Four steps onto land
        text: |
          Plants descend from green algae. The earliest land plants had a waxy **cuticle** that slows drying. Mosses are still at about this stage, and stay low.

          **Vascular tissue**, stiffened with lignin, then let plants such as ferns lift water and grow tall. Like mosses, ferns spread by spores, and their sperm must swim through a film of water.

          **Pollen and seeds** came next, as in conifers. Pollen carries sperm through the air, and a seed protects the embryo. **Flowers and fruits** came last.
      - title: Animal body plans
        text: |
          Each animal **phylum** has its own plan.

          - **Cnidarians**: radial, with stinging cells and one gut opening.
          - **Flatworms**: flat and unsegmented, with at most one gut opening.
          - **Annelids**: soft and segmented, with a mouth and an anus.
          - **Mollusks**: unsegmented, with a muscular foot and a mantle that often makes a shell.
          - **Arthropods**: jointed limbs and an outer skeleton that is shed.
          - **Echinoderms**: five-part adults with tube feet.
          - **Chordates**: a stiff rod (notochord) and a hollow nerve cord along the back, at some stage of life.
    problems:
      - id: onto-dry-land
        title: Milestones in plant fossils
        skill: 5
        prompt: |
          A geologist notes the oldest rock in which each of these plant fossils appears. Put them in the expected order, **oldest** first.
        order:
          - text: Scraps of a waxy, waterproof coating
            why: A cuticle was needed to survive in air at all.
          - text: Stems with stiffened water tubes
            why: Vascular tissue arose in plants that already lived on land.
          - text: Embryos packed with food in a coat
            why: Seeds arose in one branch of the vascular plants.
          - text: Seeds enclosed in a ripened ovary
            why: Fruits arose in one branch of the seed plants.
        steps:
          - title: Name each adaptation
            text: |
              The coating is a cuticle, the tubes are vascular tissue, the packed embryo is a seed, and the ripened ovary is a fruit.
          - title: See how widely each is shared today
            text: |
              Land plants in general have a cuticle. Ferns, conifers and flowering plants have vascular tissue. Only the last two have seeds, and only flowering plants have fruits.
          - title: Turn the nested groups into a sequence
            text: |
              Each group lies inside the one before, so its adaptation arose later.
        takeaway: Plants gained a cuticle, vascular tissue, seeds and fruits in that order.
      - id: tide-pool-phyla
        title: Four animals from a tide pool
        skill: 6
        prompt: |
          Match each animal from a tide pool to its phylum.
        match:
          - left: Stinging arms around its only opening
            right: Cnidarians
            why: Stinging cells and a gut with one opening mark an anemone.
          - left: A soft body of many similar rings
            right: Annelids
            why: It is segmented but has no hard, jointed covering.
          - left: Hard segments with jointed legs
            right: Arthropods
            why: An outer skeleton needs joints wherever the body bends.
          - left: Unsegmented, with a foot and a mantle
            right: Mollusks
            why: The foot and mantle mark this phylum, with or without a shell.
        steps:
          - title: Start with symmetry
            text: |
              One animal is arranged in a circle around its mouth. With its stinging cells, it is a cnidarian.
          - title: Look for segments in the rest
            text: |
              The unsegmented one has the foot and mantle of a mollusk.
          - title: Separate the two segmented animals
            text: |
              A hard covering and jointed legs mark the arthropod. The soft one is an annelid.
        takeaway: Symmetry, segments and skeleton sort most animals into their phyla.
      - id: predict-the-plant
        title: What else a plant must have
        skill: 5
        kind: chain
        variants:
          - {obs: 'stands 4 m tall and sheds spores from the undersides of its leaves. It never makes seeds', key: fern, tall: 'Water cannot soak up 4 m from cell to cell, so it has vascular tissue.', sex: 'It has no seeds, so it branched off before pollen arose. Its sperm must swim.', name: 'a tree fern'}
          - {obs: 'forms a mat 2 cm high, with no true roots and no lignin. It sheds spores from stalked capsules', key: moss, tall: 'With no lignin and no true roots, it lacks vascular tissue, which is why it stays low.', sex: 'It has no seeds, so it branched off before pollen arose. Its sperm must swim.', name: 'a moss'}
          - {obs: 'creeps along the ground, just 10 cm high. It has needles, and bears seeds in small cones', key: con, tall: 'It is low, but it has seeds, and seeds arose in plants that already had vascular tissue.', sex: 'Every seed plant makes pollen, which carries its sperm through the air.', name: 'a dwarf conifer'}
        prompt: |
          A newly found plant @{obs}. Which pair of features should it have?
        choice:
          pick: key
          options:
            - id: fern
              text: Vascular tissue, but no pollen
              why: '@{key == "moss" ? "Vascular tissue is stiffened with lignin, and this plant has none." : "Seeds form only after pollination, so a plant with seeds has pollen."}'
            - id: moss
              text: Neither vascular tissue nor pollen
              why: '@{key == "fern" ? "Ferns shed spores too, and a plant could not stand 4 m tall without vascular tissue." : "Being low does not make it a moss. Seed plants have both features."}'
            - id: con
              text: Both vascular tissue and pollen
              why: Pollen is found only in seed plants, and this plant spreads by spores.
            - id: odd
              text: Pollen, but no vascular tissue
              why: Pollen arose within the vascular plants, so this gets the sequence backward.
        steps:
          - title: Look for evidence about how it moves water
            text: |
              @{tall}
          - title: Look for evidence about how it reproduces
            text: |
              @{sex}
          - title: Check that the pair fits a known group
            text: |
              Together, these features describe @{name}.
        takeaway: A plant with a later adaptation normally has the earlier ones too, but the reverse need not hold.
      - id: fern-under-cover
        title: Two plants in a dry greenhouse
        skill: 5
        kind: chain
        prompt: |
          A grower keeps ferns and pines, at all stages of their life cycles, in a breezy greenhouse. Water is piped to them from below, and their surfaces are never wet. All stay healthy, but only the pines produce embryos. Which adaptation of pines explains the difference?
        choice:
          right: Pollen, which carries sperm through air
          wrong:
            - text: Vascular tissue, which lifts water from the soil
              why: Ferns have vascular tissue too, and both plants are getting enough water to stay healthy.
            - text: A seed coat, which keeps an embryo moist
              why: That protects an embryo once it exists. The ferns fail earlier, since no embryo forms.
            - text: Flowers, which attract animals to the plant
              why: Pines have cones, not flowers, and they rely on the wind.
        steps:
          - title: Find the stage at which the ferns fail
            text: |
              They live and grow, but form no embryos. An embryo comes from a fertilized egg, so fertilization is not happening.
          - title: Ask what that stage needs in a fern
            text: |
              Its sperm swim to the egg through a film of water on the plant's surface. Here there is none.
          - title: See how a pine avoids that need
            text: |
              Its pollen blows to the cone and grows a tube to the egg, so its sperm are never exposed.
        takeaway: Vascular tissue freed plants to grow tall, but it was pollen that freed their reproduction from water.
      - id: misleading-adults
        title: An animal in disguise
        skill: 6
        kind: chain
        variants:
          - {obs: 'is glued to a rock inside a chalky shell. It sweeps food from the water with six pairs of jointed limbs, and sheds their covering as it grows', key: art, looks: 'A chalky shell on a rock suggests a mollusk, but any animal that cannot flee gains from armor.', deep: 'It has jointed limbs and an outer covering that it sheds.', name: 'an arthropod. It is a barnacle'}
          - {obs: 'is a soft bag that is fixed to a rock and filters seawater. Its swimming larva has a stiff rod in its tail, with a hollow nerve cord above it', key: cho, looks: 'A soft, fixed bag suggests a very simple animal, but a filter feeder has little use for a tail or a brain.', deep: 'Its larva has a notochord and a hollow nerve cord along its back.', name: 'a chordate. It is a sea squirt'}
          - {obs: 'is long and soft, and creeps over the mud with its mouth in front. Five rows of tiny, water-filled feet run along its body', key: ech, looks: 'A long, soft body suggests a worm or a slug, but that shape suits any animal that creeps through mud.', deep: 'It has tube feet, and they are arranged in five parts.', name: 'an echinoderm. It is a sea cucumber'}
        prompt: |
          A marine animal @{obs}. To which phylum does it belong?
        choice:
          pick: key
          options:
            - id: art
              text: Arthropods
              why: An arthropod has jointed limbs and an outer skeleton, and this animal is soft, with no joints.
            - id: cho
              text: Chordates
              why: Nothing described here is a notochord or a hollow nerve cord.
            - id: ech
              text: Echinoderms
              why: Echinoderms have tube feet and a five-part body, and this animal shows neither.
            - id: mol
              text: Mollusks
              why: Neither a shell nor a soft body is unique to mollusks. This animal shows the defining features of another phylum.
        steps:
          - title: Set aside what its way of life explains
            text: |
              @{looks}
          - title: Look for a feature that defines a body plan
            text: |
              @{deep}
          - title: Name the phylum with that plan
            text: |
              Those features make it @{name}.
        takeaway: Classify an animal by the defining features of its body plan, at any stage, and not by its outline.
