skills:
  - Predict what a faulty organelle does to a cell
  - Compare exchange in cells by their surface-area-to-volume ratios
  - Use a membrane's structure to predict what crosses it
  - Tell diffusion, facilitated diffusion, active transport and bulk transport apart from data
  - Calculate water potential and predict osmosis in walled and animal cells
  - Weigh evidence for the benefits and endosymbiotic origin of compartments
lessons:
  - id: organelles-compartments
    title: Organelles and Compartments
    cards:
      - title: The route out of a cell
        text: |
          Ribosomes on the **rough ER** make proteins that are bound for membranes, lysosomes or export. Vesicles carry them to the **Golgi**, which modifies, tags and sorts them. A soluble protein with no sorting tag is secreted. Proteins that stay in the cytosol are made on free ribosomes and never enter this route.

          If a step is blocked, cargo piles up just **before** the block and is missing from everywhere after it.
        figures:
          - alt: The rough ER sends proteins to the Golgi, which sends them either to lysosomes or to secretory vesicles and out of the cell.
            graph: |
              digraph {
                node [shape=box]; ranksep=0.25
                "Rough ER" -> Golgi; Golgi -> Lysosome; Golgi -> "Secretory vesicle"; "Secretory vesicle" -> Outside
              }
      - title: Each compartment has its own conditions
        text: |
          **Lysosomes** hydrolyze worn-out parts and engulfed food. **Smooth ER** makes lipids and breaks down drugs. **Mitochondria** make most of the ATP, on a folded inner membrane. A plant's **central vacuole** holds water and keeps the cell firm.

          Membranes let each compartment keep its own pH and enzymes, so reactions that would interfere can run at once. For example, a peroxisome makes toxic hydrogen peroxide in the same small space as the enzyme that destroys it.
      - title: Organelles that were once bacteria
        text: |
          Mitochondria and chloroplasts descend from bacteria that a host cell engulfed. Like bacteria, they have circular DNA and bacterial-type ribosomes, and they divide by fission. Each has a double membrane. Over time many of their genes moved to the nucleus, and those proteins are now made in the cytosol and imported.

          Good evidence tells two hypotheses apart. Having a membrane says nothing about origin, since the ER has one too. Having a separate genome does, and its sequence shows who the free-living relatives are.
    problems:
      - id: organelle-symptoms
        title: Four sick cells
        skill: 1
        prompt: |
          Each of four cell lines has one faulty organelle. Match each observation to the organelle most likely at fault.
        match:
          - left: Worn-out organelles pile up undigested
            right: Lysosome
            why: Its hydrolytic enzymes normally recycle old cell parts.
          - left: Lactate builds up despite ample O₂
            right: Mitochondrion
            why: A cell that cannot use oxygen falls back on fermentation.
          - left: A sedative is broken down very slowly
            right: Smooth ER
            why: Its enzymes detoxify drugs, especially in the liver.
          - left: Proteins leave the ER but are missorted
            right: Golgi complex
            why: It tags proteins from the ER and packs them for their destinations.
        steps:
          - title: Turn each buildup into a missing process
            text: |
              Undigested parts mean that hydrolysis has failed. Lactate with oxygen present means that aerobic respiration has failed. A lingering drug means that detoxification has failed.
          - title: Locate those three processes
            text: |
              Hydrolysis of cell parts happens in lysosomes, aerobic respiration in mitochondria, and detoxification in the smooth ER.
          - title: Place the sorting fault along the export route
            text: |
              The proteins were made and left the ER, so the fault is at the next station, the Golgi.
        takeaway: Ask which process would have removed whatever is building up, then ask where that process happens.
      - id: pulse-chase-order
        title: Following a pulse of new protein
        skill: 1
        prompt: |
          Gland cells are given radioactive amino acids for 3 minutes, then unlabeled ones. The graph shows the label in three compartments on the route of a secreted enzyme. Which identification is correct?
        figures:
          - alt: Label in compartment Q starts near 90 percent and falls quickly. In R it peaks at 20 minutes and falls. In P it rises last and peaks at about 80 minutes.
            plot: |
              x 0..100 "Time after the pulse (min)" step=20
              y 0..100 "Share of label (%)" step=25
              curve 0,1 20,8 40,40 60,66 80,72 100,62 "P" at=70
              curve 0,90 10,55 20,32 40,14 70,7 100,5 "Q" dashed at=6
              curve 0,7 10,40 20,58 40,43 60,20 100,8 "R" dotted at=25
        choice:
          right: Q is rough ER, and R is the Golgi
          wrong:
            - text: Q is the Golgi, and R is rough ER
              why: The Golgi has no ribosomes. It receives protein from the ER, so it cannot be labeled earlier.
            - text: P is rough ER, and R is the Golgi
              why: P holds the most label at the end, which makes it the last stop, not the place of synthesis.
            - text: Q is the nucleus, and R is rough ER
              why: The instructions start in the nucleus, but the label is in amino acids, which are joined at ribosomes.
        steps:
          - title: Order the compartments by when they peak
            text: |
              Only protein made during the pulse is labeled, and it moves as one batch. The label peaks in Q, then R, then P.
          - title: Find where the batch begins
            text: |
              Amino acids are joined into a secreted protein by ribosomes on the rough ER, so Q is the rough ER.
          - title: Follow the export route
            text: |
              The ER sends protein to the Golgi, R, which packs it into secretory vesicles, P.
        takeaway: In a pulse-chase experiment, the order of the peaks is the order of the route.
      - id: leaky-lysosome
        title: An enzyme out of its compartment
        skill: 6
        prompt: |
          Proton pumps hold the inside of a lysosome at pH 4.8, while the cytosol is at pH 7.2. The graph shows the activity of a lysosomal protease. Which benefit of compartments do these facts best support?
        figures:
          - alt: Protease activity peaks near pH 4.8 and falls almost to zero by pH 7.
            plot: |
              x 2..8 "pH" step=1
              y 0..100 "Relative activity (%)" step=25
              axes height=140
              fn 100*exp(-((x - 4.8)/1.1)^2)
        choice:
          right: Protease that leaks into the cytosol does little harm there
          wrong:
            - text: The cytosol can take over digestion if the proton pumps fail
              why: At the cytosol's pH of 7.2 the protease is almost inactive.
            - text: The lysosome stays acidic without any input of energy
              why: Protons are more concentrated inside, so pumping more in works against their gradient and costs ATP.
            - text: The membrane shields the protease from acid that would denature it
              why: The acid is inside with the protease, and pH 4.8 is where this enzyme works best.
        steps:
          - title: Read the activity at each pH
            text: |
              At pH 4.8 the protease is at its peak. At pH 7.2 it has about 1% of that activity.
          - title: Say what the membrane achieves
            text: |
              It holds in the pumped protons, so one small space suits the protease while the rest of the cell stays near neutral.
          - title: Predict the result of a small leak
            text: |
              Escaped protease meets pH 7.2 and nearly stops, so the cell's own proteins are largely spared.
        takeaway: A compartment lets a dangerous reaction run under conditions found nowhere else in the cell.
      - id: secretion-double-mutant
        title: Two blocks in one pathway
        skill: 1
        kind: chain
        variants:
          - {pair: P and Q, key: er, first: Q, place: the rough ER}
          - {pair: P and R, key: golgi, first: R, place: the Golgi}
        prompt: |
          Normal yeast secretes the enzyme invertase. Three mutants make it normally but, when warmed, completely fail at one step of its export.

          | Mutation | Invertase collects in |
          |---|---|
          | P | Secretory vesicles |
          | Q | Rough ER |
          | R | Golgi |

          Where will newly made invertase collect in a warmed strain that has both mutations @{pair}?
        choice:
          pick: key
          options:
            - id: er
              text: In the rough ER only
              why: Only mutation Q stops exit from the ER, and this strain does not have it.
            - id: golgi
              text: In the Golgi only
              why: With mutation Q the enzyme never leaves the ER, so it cannot reach the Golgi.
            - id: ves
              text: In secretory vesicles only
              why: That is the later of the two blocks. The enzyme is stopped before it gets that far.
            - id: both
              text: In @{place} and vesicles equally
              why: That adds the two single-mutant results, but nothing passes the earlier block to reach the later one.
        steps:
          - title: Lay out the export route
            text: |
              A secreted protein goes from rough ER to Golgi to secretory vesicles, which fuse with the plasma membrane.
          - title: Place each block on the route
            text: |
              Cargo collects just before a block. So Q stops exit from the ER, R stops exit from the Golgi, and P stops vesicle fusion.
          - title: Find the block that the enzyme meets earlier
            text: |
              Of @{pair}, it meets @{first} sooner. It stays in @{place}, and mutation P has nothing to act on.
        takeaway: With two complete blocks in a transport route, only the earlier one shows.
      - id: missing-address-tag
        title: Lysosomes without their enzymes
        skill: 1
        kind: chain
        prompt: |
          Enzymes reach lysosomes only if the Golgi gives them a sugar tag that a receptor then binds. The same receptor also captures tagged enzymes from outside the cell. A patient's cells secrete active lysosomal enzymes instead of keeping them. Researchers add purified enzymes to the medium around cells.

          | Enzyme from | Added to | Reaches lysosomes |
          |---|---|---|
          | Healthy cells | Healthy cells | Yes |
          | Healthy cells | Patient's cells | Yes |
          | Patient's cells | Healthy cells | No |

          What is most likely wrong in the patient's cells?
        choice:
          right: The Golgi fails to add the tag
          wrong:
            - text: The receptor fails to bind the tag
              why: The patient's cells deliver healthy enzyme to their lysosomes, so their receptor works.
            - text: The rough ER fails to fold the enzymes
              why: The secreted enzymes are active, so they were made and folded properly.
            - text: Vesicles fail to fuse with lysosomes
              why: Healthy enzyme reaches the patient's lysosomes, and it travels there in vesicles.
        steps:
          - title: Test the patient's delivery system
            text: |
              Given healthy enzyme, the patient's cells bring it to their lysosomes. Their receptors and vesicles are sound.
          - title: Test the patient's enzyme
            text: |
              Healthy cells have working receptors, yet they cannot capture the patient's enzyme. The fault is carried on the enzyme itself.
          - title: Decide what the enzyme lacks
            text: |
              It is active, so its fold is right. What it lacks is the tag from the Golgi, and untagged protein is secreted.
        takeaway: Swapping parts between healthy and faulty cells shows whether the cargo or the carrier is to blame.
      - id: ribosome-inhibitors
        title: Where a chloroplast enzyme is made
        skill: 6
        kind: chain
        prompt: |
          A chloroplast enzyme has a large and a small subunit. Algae are briefly given drug X, which stops only bacterial-type ribosomes, or drug Y, which stops only the ribosomes of the eukaryotic cytosol. The table shows the rate at which each subunit is made.

          | Treatment | Large | Small |
          |---|---|---|
          | No drug | 100 | 100 |
          | Drug X | 3 | 97 |
          | Drug Y | 92 | 2 |

          Free-living cyanobacteria carry genes for both subunits. Which account best fits the evidence?
        choice:
          right: The small subunit's gene moved from the endosymbiont to the nucleus
          wrong:
            - text: The large subunit's gene moved from the endosymbiont to the nucleus
              why: Drug X stops the large subunit, so it is still made on the chloroplast's own ribosomes.
            - text: Both genes have remained in the circular DNA of the endosymbiont
              why: Then drug X would stop both. The small subunit is stopped only by drug Y.
            - text: Both genes came from the host, and both subunits are imported
              why: Then drug Y would stop both, and there would be no reason for cyanobacteria to have the genes.
        steps:
          - title: Find which ribosomes make each subunit
            text: |
              Drug X stops the large subunit, so it is made on bacterial-type ribosomes in the chloroplast. Drug Y stops the small one, so it is made in the cytosol.
          - title: Infer where each gene is now
            text: |
              Chloroplast ribosomes read chloroplast genes, and cytosolic ribosomes read nuclear genes. The small subunit's gene is in the nucleus.
          - title: Compare with the free-living relatives
            text: |
              Cyanobacteria have both genes, so the engulfed ancestor most likely brought both. One has since moved to the nucleus.
        takeaway: Organelles keep bacterial-type ribosomes, but many of their ancestral genes now lie in the nucleus.
      - id: four-membrane-plastid
        title: A chloroplast with extra membranes
        skill: 6
        kind: chain
        prompt: |
          The chloroplast of a marine protist is wrapped in four membranes. One hypothesis is that the protist's ancestor engulfed a cyanobacterium directly. Another is that it engulfed a eukaryotic alga that already had a chloroplast. Which finding would best support the **second** hypothesis over the other?
        choice:
          right: A tiny nucleus with linear chromosomes lies between the membranes
          wrong:
            - text: The innermost compartment holds a small, circular DNA molecule
              why: The chloroplast descends from a cyanobacterium either way, so both hypotheses predict circular DNA.
            - text: Ribosomes in the innermost compartment are blocked by antibiotics
              why: That shows a bacterial origin for the chloroplast, on which the two hypotheses agree.
            - text: The protist's own nucleus holds linear chromosomes wound on histones
              why: That shows that the host is a eukaryote. It says nothing about what the host engulfed.
        steps:
          - title: List what both hypotheses predict
            text: |
              In both, the innermost compartment was once a cyanobacterium and the host is a eukaryote. Bacterial features inside and eukaryotic features in the host cannot separate them.
          - title: Find where the predictions differ
            text: |
              An engulfed alga would have brought its own cytoplasm and nucleus, lying outside the chloroplast's two membranes but inside the outer two. A cyanobacterium has no nucleus to bring.
          - title: Choose the finding that only one predicts
            text: |
              A remnant nucleus in that space is expected only if the engulfed cell was a eukaryote.
        takeaway: Evidence favors a hypothesis only when the rival hypothesis would not predict it too.
  - id: size-and-membranes
    title: Cell Size and Membranes
    cards:
      - title: Volume outgrows surface
        text: |
          A cell's needs grow with its volume, but supplies enter through its surface. The higher the **surface-area-to-volume ratio**, the more efficient the exchange of materials and heat.

          A cube of side 5 µm has
          $$\frac{SA}{V} = \frac{6(5^2)}{5^3} = 1.2$$
          square micrometers of surface for each cubic micrometer. Doubling the side halves this ratio. For a sphere the ratio is $3/r$. Flattening, folding and thin projections all add surface without adding much volume.
      - title: A fluid mosaic
        text: |
          Phospholipids form a bilayer, with polar heads facing the water and nonpolar tails inside. A protein crosses this oily core with stretches of about 20 mostly nonpolar amino acids, while its polar parts stick out on either side.

          Lipids and many proteins drift sideways by diffusion, which needs no ATP and slows in the cold. Other proteins stay put because they are tied to the cytoskeleton.
      - title: What gets through the core
        text: |
          The nonpolar core decides what can cross unaided.

          | Kind | Example | Crosses |
          |---|---|---|
          | Small, nonpolar | N₂ | Freely |
          | Small, polar | Water | Slowly |
          | Large, polar | Sucrose | Barely |
          | Ion | Cl⁻ | Almost never |

          Charge matters more than size, because an ion holds tightly to the water around it. Whatever cannot cross the lipid needs a channel or carrier protein.
    problems:
      - id: bilayer-ranking
        title: Crossing a protein-free bilayer
        skill: 3
        variants:
          - {gas: O₂, small: Water, ion: Na⁺}
          - {gas: CO₂, small: Urea, ion: K⁺}
        prompt: |
          An artificial membrane contains only phospholipids. Put these substances in order of how readily they cross it, **fastest** first.
        order:
          - text: '@{gas}'
            why: It is small and nonpolar, so it dissolves straight into the tails.
          - text: '@{small} (polar, @{small == "Water" ? 18 : 60} Da)'
            why: Being polar slows it, but it is small enough to slip between the tails now and then.
          - text: Glucose (polar, 180 Da)
            why: It is larger and has many –OH groups that must let go of water.
          - text: '@{ion}'
            why: A full charge is shut out of the nonpolar core, however small the ion.
        steps:
          - title: Identify the barrier
            text: |
              With no channels or carriers, each substance must dissolve in the nonpolar tails. Nonpolar @{gas} does so most easily.
          - title: Rank the uncharged polar molecules
            text: |
              Both must break hydrogen bonds with the surrounding water. @{small} is smaller than glucose and has fewer to break, so it is faster.
          - title: Place the ion
            text: |
              @{ion} is lighter than glucose, but its charge binds a shell of water very tightly. It is the slowest.
        takeaway: For crossing a bilayer, charge is the greatest obstacle, followed by polarity and size.
      - id: growing-sphere
        title: Membrane gained by dividing
        skill: 2
        variants:
          - {R: 60, n: 8, k: 2}
          - {R: 48, n: 64, k: 4}
          - {R: 400, n: 512, k: 8}
        prompt: |
          A spherical egg of radius @{R} µm divides, without growing, into @{n} equal spherical cells. For a sphere, $SA = 4\pi r^2$ and $V = \frac43\pi r^3$. By what factor is the surface-area-to-volume ratio of a cell multiplied?
        choice:
          show: '@{frac(it)}'
          right: {value: k}
          wrong:
            - value: n
              why: That divides the volume by @{n} but keeps each cell's surface as large as the egg's.
            - value: k^2
              why: That is the factor by which each cell's surface shrinks. Its volume shrinks too.
            - value: 1 / k
              why: That is what happens to the radius. The ratio varies inversely with the radius.
        verify: r = cbrt(R^3 / n); near(answer, n * 4 * pi * r^2 / (4 * pi * R^2))
        steps:
          - title: Simplify the ratio for a sphere
            text: |
              Most of the two formulas cancels.
              $$\frac{SA}{V} = \frac{4\pi r^2}{\frac43\pi r^3} = \frac{3}{r}$$
          - title: Find the radius of one new cell
            text: |
              The volume is shared among @{n} cells and goes with $r^3$. Since $@{k}^3 = @{n}$, the radius is $@{R}/@{k} = @{R / k}$ µm.
          - title: Compare the two ratios
            text: |
              Divide the new ratio by the old one.
              $$\frac{3/@{R / k}}{3/@{R}} = @{k}$$
        takeaway: Dividing the same cytoplasm among smaller cells gives each unit of volume more membrane.
      - id: agar-cube
        title: How much of a cube is reached
        skill: 2
        kind: chain
        variants:
          - {s: 20, d: 3}
          - {s: 30, d: 3}
          - {s: 10, d: 2}
          - {s: 25, d: 4}
        let:
          c: s - 2 * d
          ans: 100 * (s^3 - c^3) / s^3
        prompt: |
          A student models a cell with an agar cube, @{s} mm on a side, that contains a pH indicator. After a soak in vinegar, the color has changed to a depth of @{d} mm from every face. What percentage of the cube's volume has the vinegar reached?
        number:
          answer: ans
          decimals: 1
          unit: '%'
          slips:
            - value: 100 - ans
              why: That is the share of the core, which the vinegar has not reached.
            - value: 100 * (1 - ((s - d) / s)^3)
              why: That takes @{d} mm off each side length only once. Vinegar enters from both opposite faces.
        verify: near(answer / 100 * s^3, integrate(shell(x) = 6 * (s - 2 * x)^2, 0, d))
        steps:
          - title: Find the size of the untouched core
            text: |
              Vinegar moves in from both ends of each edge, so the core is a cube of side $@{s} - 2(@{d}) = @{c}$ mm.
          - title: Subtract the core from the whole
            text: |
              What remains is the volume that changed color.
              $$@{s}^3 - @{c}^3 = @{commas(s^3 - c^3)}\ \text{mm}^3$$
          - title: Express it as a share of the cube
            text: |
              Divide by the whole volume.
              $$\frac{@{commas(s^3 - c^3)}}{@{commas(s^3)}} \approx @{fix(ans, 1)}\%$$
              In the same time, a larger cube would be reached to the same depth, so more of it would go unsupplied.
        takeaway: In a given time, diffusion reaches the same depth in any cell, so it serves a smaller share of a large one.
      - id: best-exchange-shape
        title: Four box-shaped cells
        skill: 2
        variants:
          - {P: [4, 4, 4], Q: [1, 10, 10], R: [2, 4, 20], S: [10, 10, 10], key: Q}
          - {P: [2, 20, 20], Q: [5, 5, 5], R: [2, 2, 2], S: [4, 4, 25], key: R}
          - {P: [5, 5, 4], Q: [4, 20, 20], R: [10, 10, 5], S: [2, 2, 40], key: S}
        let:
          aP: 2 * (P[1] * P[2] + P[1] * P[3] + P[2] * P[3])
          aQ: 2 * (Q[1] * Q[2] + Q[1] * Q[3] + Q[2] * Q[3])
          aR: 2 * (R[1] * R[2] + R[1] * R[3] + R[2] * R[3])
          aS: 2 * (S[1] * S[2] + S[1] * S[3] + S[2] * S[3])
        prompt: |
          Four box-shaped cells have equally permeable membranes and produce waste at the same rate per unit of volume.

          | Cell | Dimensions (µm) |
          |---|---|
          | P | @{P[1]} by @{P[2]} by @{P[3]} |
          | Q | @{Q[1]} by @{Q[2]} by @{Q[3]} |
          | R | @{R[1]} by @{R[2]} by @{R[3]} |
          | S | @{S[1]} by @{S[2]} by @{S[3]} |

          Which cell clears its waste most efficiently by diffusion?
        choice:
          pick: key
          shuffle: false
          options:
            - id: P
              text: Cell P
              why: Neither a small volume nor a large surface is enough alone. P's ratio of the two is only @{fix(aP / prod(P), 2)}.
            - id: Q
              text: Cell Q
              why: That judges by size or shape alone. Q's surface divided by its volume is only @{fix(aQ / prod(Q), 2)}.
            - id: R
              text: Cell R
              why: R's surface must serve @{prod(R)} µm³ of cytoplasm, which leaves a ratio of only @{fix(aR / prod(R), 2)}.
            - id: S
              text: Cell S
              why: S has a large surface, but also a large volume making waste. Its ratio is only @{fix(aS / prod(S), 2)}.
        verify: 'f(v) = sum(1 ./ v); f(answer == "P" ? P : answer == "Q" ? Q : answer == "R" ? R : S) == max(f(P), f(Q), f(R), f(S))'
        steps:
          - title: Choose the quantity to compare
            text: |
              Waste is made throughout the volume and leaves through the surface, so compare surface area per unit of volume.
          - title: Work it out for each cell
            text: |
              A box has $SA = 2(lw + lh + wh)$ and $V = lwh$. In µm² per µm³:
              $$\begin{aligned} r_P &= @{aP}/@{prod(P)} = @{fix(aP / prod(P), 2)} \\ r_Q &= @{aQ}/@{prod(Q)} = @{fix(aQ / prod(Q), 2)} \\ r_R &= @{aR}/@{prod(R)} = @{fix(aR / prod(R), 2)} \\ r_S &= @{aS}/@{prod(S)} = @{fix(aS / prod(S), 2)} \end{aligned}$$
          - title: Pick the highest ratio
            text: |
              Cell @{key} has the most membrane for each unit of cytoplasm, because it is so @{key == "Q" ? "flat" : key == "R" ? "small" : "narrow"}.
        takeaway: A cell can raise its surface-area-to-volume ratio by being small, flat or narrow.
      - id: hydropathy-plot
        title: Threading a protein through a membrane
        skill: 3
        kind: chain
        variants:
          - {n: 3, peaks: '40, 100 and 160', pts: '0,-2 20,-1.5 30,1.2 40,2.6 50,1.2 68,-2 90,1.2 100,2.8 110,1.2 130,-1.6 150,1.2 160,2.4 170,1.2 182,-1.5 200,-2'}
          - {n: 2, peaks: '50 and 140', pts: '0,-2 25,-1.5 40,1.2 50,2.7 60,1.2 78,-2 95,-0.8 112,-1.9 130,1.2 140,2.5 150,1.2 170,-1.8 200,-1.2'}
          - {n: 4, peaks: '30, 75, 120 and 170', pts: '0,-2 10,-1.4 20,1.2 30,2.5 40,1.2 52,-1.8 65,1.2 75,2.8 85,1.2 97,-1.5 110,1.2 120,2.4 130,1.2 145,-2 160,1.2 170,2.6 180,1.2 190,-1.3 200,-2'}
        prompt: |
          The graph shows how hydrophobic each region of a plasma membrane protein is. Positive scores mean mostly nonpolar R groups. About 20 amino acids are needed to span the bilayer. Amino acid 1 lies outside the cell. How many times does the chain most likely cross the membrane, and where is amino acid 200?
        figures:
          - alt: The score is negative at both ends of the chain and rises to broad positive peaks, each a little over 20 amino acids wide, near positions @{peaks}.
            plot: |
              x 0..200 "Amino acid position" step=50
              y -3..3 "Hydrophobicity" step=1
              curve @{pts}
        choice:
          show: '@{it[1]} times, ending @{it[2] == 1 ? "in the cytosol" : "outside the cell"}'
          right: {value: '[n, mod(n, 2)]'}
          wrong:
            - value: '[n, 1 - mod(n, 2)]'
              why: The count is right, but each crossing switches sides, and the chain starts outside.
            - value: '[n + 1, 1 - mod(n, 2)]'
              why: That counts the regions with negative scores. Those are polar and lie in the water on either side.
            - value: '[n + 1, mod(n, 2)]'
              why: The side is right, but @{n + 1} is the number of polar regions, which stay out of the bilayer.
        verify: 'answer[1] == n and answer[2] == iterate(f(x) = 1 - x, 0, n)'
        steps:
          - title: Decide which regions can sit in the bilayer
            text: |
              The core is made of fatty acid tails, so only a stretch of nonpolar R groups is stable there. Those are the peaks above zero.
          - title: Count the stretches that are long enough
            text: |
              There are @{n} peaks, near positions @{peaks}. Each is wide enough for one crossing.
          - title: Track the side after each crossing
            text: |
              The chain starts outside and changes sides each time. After an @{mod(n, 2) == 1 ? "odd number of crossings it ends in the cytosol" : "even number of crossings it is outside again"}.
        takeaway: Each long nonpolar stretch of a membrane protein marks one pass through the bilayer.
      - id: bleached-spot
        title: A bleached patch of membrane
        skill: 3
        kind: chain
        prompt: |
          A membrane protein is tagged with a fluorescent dye. A laser permanently bleaches the dye in one small patch, and the patch's brightness is followed in untreated cells and in cells whose actin cytoskeleton has been broken up. No new protein reaches the membrane during the test. Which claim is best supported?
        figures:
          - alt: After bleaching to zero, brightness recovers and levels off at 30 percent in untreated cells and at 90 percent in cells with disrupted actin.
            plot: |
              x 0..120 "Time after bleaching (s)" step=30
              y 0..100 "Brightness (% of original)" step=20
              fn 30*(1 - exp(-x/18)) "Untreated" at=85
              fn 90*(1 - exp(-x/18)) "Actin disrupted" dashed at=85 below
        choice:
          right: Most copies of the protein are normally held in place by actin
          wrong:
            - text: About 30% of the copies are normally held in place by actin
              why: The 30% that recovers is the share that is free to move. The rest is what stays fixed.
            - text: Actin normally carries the protein sideways through the bilayer
              why: Then breaking up actin would reduce recovery. It increases it.
            - text: Actin normally keeps the bleached dye from regaining its glow
              why: Bleaching is permanent. Brightness returns only when unbleached molecules move into the patch.
        steps:
          - title: Work out why brightness returns at all
            text: |
              The dye cannot recover and no new protein arrives. So bleached copies must diffuse out of the patch as unbleached ones diffuse in.
          - title: Interpret the plateau in untreated cells
            text: |
              Recovery stops at 30%. The other 70% of the copies are not free to trade places.
          - title: Compare the treated cells
            text: |
              Without actin, 90% are mobile. So about $90 - 30 = 60$ of every 100 copies had been held by the cytoskeleton.
        takeaway: Membrane proteins diffuse sideways in the fluid bilayer unless something anchors them.
      - id: trapped-dye
        title: A dye that collects in vesicles
        skill: 3
        kind: chain
        prompt: |
          A small dye is uncharged and lipid-soluble at high pH, but gains an H⁺ and becomes charged at low pH. Protein-free phospholipid vesicles with different internal pH are placed in a dye solution at pH 8.

          | pH inside | Final dye inside, relative to outside |
          |---|---|
          | 8 | 1 |
          | 7 | 5.5 |
          | 6 | 50 |

          Which statement best explains the results?
        choice:
          right: The dye enters uncharged, then gains a charge and cannot leave
          wrong:
            - text: The dye enters charged, then loses its charge and cannot leave
              why: It is the charged form that the nonpolar core shuts out, and the acidic interior adds a charge.
            - text: The dye is pumped inward, using energy from the H⁺ gradient
              why: Pumping needs a transport protein, and these vesicles have none.
            - text: Acid makes the bilayer leaky, so that more of the dye diffuses in
              why: A leaky membrane would only equalize the two sides sooner. It could not build a 50-fold excess.
        steps:
          - title: Decide which form can cross
            text: |
              With no proteins present, only the uncharged form can pass through the fatty acid tails. It diffuses until its own concentration is equal on both sides.
          - title: Follow a molecule into an acidic vesicle
            text: |
              There it picks up H⁺. As an ion, it can no longer enter the bilayer.
          - title: Explain the buildup
            text: |
              Each conversion removes uncharged dye from the inside, so more diffuses in. The lower the pH, the more is trapped, just as the table shows.
        takeaway: Giving a molecule a charge traps it on one side of a membrane.
  - id: transport-and-osmosis
    title: Transport and Osmosis
    cards:
      - title: Four ways across
        text: |
          **Simple diffusion** goes down a gradient, at a rate proportional to it. **Facilitated diffusion** also goes downhill, but through proteins, so its rate levels off when they are all busy. Neither needs ATP.

          **Active transport** uses energy to move a solute uphill. A pump spends ATP directly. A **cotransporter** lets one solute run down a gradient that a pump built, and drags another along.

          **Endocytosis** and **exocytosis** move large cargo in vesicles, and also need energy.
        figures:
          - alt: As the concentration difference grows, the rate of simple diffusion rises in a straight line, while transport through a protein rises steeply and then levels off.
            plot: |
              x 0..10 "Concentration difference" bare
              y 0..10 "Rate" bare
              axes height=130
              fn 9*x/(1 + x) "Through a protein" at=5
              fn 0.5*x "Simple" dashed at=7
      - title: Water moves to lower potential
        text: |
          Water moves from higher to lower **water potential**, the sum of a pressure part and a solute part.
          $$\Psi = \Psi_P + \Psi_S \qquad \Psi_S = -iCRT$$
          Here $i$ is the number of particles per formula unit (1 for sucrose, 2 for NaCl), $C$ is the molarity, $R = 0.0831$ L·bar/(mol·K), and $T$ is °C plus 273. In an open beaker $\Psi_P = 0$.

          For 0.5 M sucrose at 300 K,
          $$\begin{aligned} \Psi &= -(1)(0.5)(0.0831)(300) \\ &\approx -12.5\ \text{bars} \end{aligned}$$
      - title: Walls push back
        text: |
          In a **hypotonic** (more dilute) solution, water enters a cell. An animal cell swells and may burst, and a freshwater protist must bail water out with a contractile vacuole. A plant cell's wall pushes back, so pressure builds until the water potentials inside and outside are equal.

          In a **hypertonic** solution, cells lose water. If a piece of tissue neither gains nor loses mass, its water potential equals that of the solution around it.
    problems:
      - id: contractile-vacuole
        title: A protist in two solutions
        skill: 5
        prompt: |
          A freshwater protist with no cell wall expels water with a contractile vacuole. The vacuole empties 8 times a minute in pond water, 14 times a minute in solution X and 2 times a minute in solution Y, with the same volume each time. The cell's size stays steady in all three. Which conclusion is supported?
        choice:
          right: Y has a lower water potential than pond water has
          wrong:
            - text: X has a lower water potential than pond water has
              why: Faster bailing means that water enters faster, so X has the higher water potential.
            - text: Y has a lower water potential than the cytoplasm has
              why: Then the cell would lose water and shrink. It is still bailing, so water is still entering.
            - text: X has more dissolved solute than the cytoplasm has
              why: Water moves toward more solute. It floods into the cell from X, so X has less.
        steps:
          - title: Link the bailing rate to osmosis
            text: |
              The cell's size is steady, so the vacuole removes water exactly as fast as it enters.
          - title: Rank the three surroundings
            text: |
              Water enters faster when the outside water potential is further above the cell's. The rates of 14, 8 and 2 put X highest, then pond water, then Y.
          - title: Place the cytoplasm in the ranking
            text: |
              Even in Y some water enters, so the cytoplasm is lower than all three.
        takeaway: The rate of osmosis reflects the size of the difference in water potential.
      - id: identify-transport
        title: How a substance gets in
        skill: 4
        variants:
          - {rates: [5, 10, 20, 40], atp: is unchanged, fin: 'spread through the cytosol, at the same concentration as outside', key: simple, last: 'An uptake that needs neither a protein nor energy is simple diffusion through the lipid.'}
          - {rates: [20, 27, 32, 35], atp: is unchanged, fin: 'spread through the cytosol, at the same concentration as outside', key: facil, last: 'The substance only evens out its concentration, and it does so through a protein. That is facilitated diffusion.'}
          - {rates: [15, 20, 24, 26], atp: stops, fin: 'spread through the cytosol, at 30 times the outside concentration', key: active, last: 'The substance is delivered straight into the cytosol against its gradient, which is the work of a pump.'}
          - {rates: [10, 13, 16, 17], atp: stops, fin: 'in small membrane-bound sacs, with none free in the cytosol', key: endo, last: 'The substance is wrapped in membrane and never crosses the bilayer. It binds receptors and is taken in by endocytosis.'}
        prompt: |
          Cultured cells take up an uncharged substance that they do not break down. The table gives relative values.

          | Concentration outside | Initial rate |
          |---|---|
          | 1 | @{rates[1]} |
          | 2 | @{rates[2]} |
          | 4 | @{rates[3]} |
          | 8 | @{rates[4]} |

          In cells depleted of ATP, uptake @{atp}. In normal cells the substance ends up @{fin}. How does it most likely enter?
        choice:
          pick: key
          options:
            - id: simple
              text: Simple diffusion
              why: Simple diffusion would double in rate each time the concentration doubled. This rate levels off.
            - id: facil
              text: Facilitated diffusion
              why: That would show both a rate that levels off and no need for ATP. These data show only one of the two.
            - id: active
              text: Active transport by a pump
              why: A pump would need ATP and would concentrate the substance in the cytosol itself.
            - id: endo
              text: Receptor-mediated endocytosis
              why: Endocytosis would leave the substance inside vesicles, not spread through the cytosol.
        steps:
          - title: See whether the rate levels off
            text: |
              An eightfold rise in concentration takes the rate from @{rates[1]} to @{rates[4]}. @{key == "simple" ? "That is also eightfold, so there is no sign of binding sites filling up." : "That is less than double, so a limited number of proteins is becoming saturated."}
          - title: See whether the cell must supply energy
            text: |
              Without ATP, uptake @{atp}, so the process @{atp == "stops" ? "needs energy from the cell" : "is passive"}.
          - title: Combine these with where the substance ends up
            text: |
              @{last}
        takeaway: Saturation points to a protein, and a need for ATP points to a pump or to vesicles.
      - id: turgor-at-equilibrium
        title: Pressure inside a plant cell
        skill: 5
        kind: chain
        variants:
          - {s: -9.0, C: 0.10, t: 22}
          - {s: -12.0, C: 0.15, t: 27}
          - {s: -7.5, C: 0.05, t: 20}
        let:
          out: -2 * C * 0.0831 * (t + 273)
        prompt: |
          A plant cell reaches equilibrium in an open beaker of @{C} M NaCl at @{t} °C. Its solute potential is then $@{s}$ bars. Use $\Psi = \Psi_P + \Psi_S$ and $\Psi_S = -iCRT$, with $R = 0.0831$ L·bar/(mol·K), and assume that NaCl ionizes fully. What is the cell's pressure potential?
        choice:
          show: '$@{fix(it, 1)}$ bars'
          right: {value: out - s}
          wrong:
            - value: out / 2 - s
              why: That uses $i = 1$. NaCl separates into two ions.
            - value: -s
              why: That makes the cell's water potential zero, which is true only in pure water.
            - value: -out - s
              why: That gives the solution a positive water potential. Solute always lowers it.
        verify: near(-(answer + s) / (0.0831 * (t + 273)), 2 * C)
        steps:
          - title: Find the solution's water potential
            text: |
              An open beaker has no pressure potential. NaCl gives two particles, and the temperature is @{t + 273} K.
              $$\begin{aligned} \Psi &= -(2)(@{C})(0.0831)(@{t + 273}) \\ &\approx @{fix(out, 2)}\ \text{bars} \end{aligned}$$
          - title: Use what equilibrium means
            text: |
              There is no net flow, so the cell's total water potential is also $@{fix(out, 2)}$ bars.
          - title: Solve for the pressure
            text: |
              The wall's push makes up the difference.
              $$\begin{aligned} \Psi_P &= \Psi - \Psi_S \\ &= @{fix(out, 2)} - (@{s}) \\ &\approx @{fix(out - s, 1)}\ \text{bars} \end{aligned}$$
        takeaway: At equilibrium a walled cell matches its surroundings in water potential, not in solute concentration.
      - id: aquaporin-control
        title: A control for an injection
        skill: 4
        prompt: |
          To test whether protein W is a water channel, researchers inject frog eggs with mRNA for W dissolved in buffer. Two days later they move the eggs to a hypotonic solution, where the eggs swell and burst within 3 minutes. Which control is needed to attribute the rapid swelling to W?
        choice:
          right: Eggs injected with buffer only, moved to the hypotonic solution
          wrong:
            - text: Eggs injected with buffer only, moved to an isotonic solution
              why: That changes both the mRNA and the gradient, so a lack of swelling could be due to either.
            - text: Eggs injected with mRNA for W, moved to an isotonic solution
              why: That shows that swelling needs a gradient, but not whether eggs without W would swell just as fast.
            - text: Eggs injected with mRNA for W, moved to a hypertonic solution
              why: That reverses the flow of water, but every egg still has W, so its contribution stays unknown.
        steps:
          - title: List the other explanations for the swelling
            text: |
              Water crosses a bare bilayer slowly even without channels, and the needle or the buffer might have damaged the eggs.
          - title: Change only the factor being tested
            text: |
              The control needs the same injection and the same osmotic gradient, with no mRNA for W.
          - title: Say what the control should show
            text: |
              If buffer-injected eggs swell only slowly in the hypotonic solution, the extra flow must depend on W.
        takeaway: A control matches the experimental group in everything except the factor under test.
      - id: root-cores
        title: Water potential from mass changes
        skill: 5
        kind: chain
        variants:
          - {veg: potato, c0: 0.3, k: 50, t: 22}
          - {veg: sweet potato, c0: 0.6, k: 35, t: 25}
          - {veg: carrot, c0: 0.5, k: 40, t: 20}
        let:
          psi: -c0 * 0.0831 * (t + 273)
        prompt: |
          Cores of @{veg} are soaked overnight in open beakers of sucrose solution at @{t} °C. The graph shows their change in mass. Use $\Psi_S = -iCRT$, with $R = 0.0831$ L·bar/(mol·K). What was the water potential of the fresh tissue?
        figures:
          - alt: The change in mass falls in a straight line from a gain of @{k * c0} percent in pure water, through zero at @{c0} M, to a loss of @{round(k * (0.8 - c0))} percent at 0.8 M.
            plot: |
              x 0..0.8 "Sucrose (M)" step=0.1
              y -30..30 "Change in mass (%)" step=10
              line 0,@{k * c0} 0.8,@{k * (c0 - 0.8)}
        choice:
          show: '$@{fix(it, 1)}$ bars'
          right: {value: psi}
          wrong:
            - value: -c0 * 0.0831 * t
              why: That uses the Celsius temperature. The formula needs kelvins.
            - value: 2 * psi
              why: That uses $i = 2$, as for a salt. Sucrose does not ionize.
            - value: '0'
              why: Where the line crosses zero, the difference in water potential is zero. Both potentials are negative there.
        verify: near(root(f(x) = k * (c0 - x), 0, 0.8), -answer / 0.0831 / (t + 273))
        steps:
          - title: Find the solution that matches the tissue
            text: |
              The line crosses zero at @{c0} M. With no net osmosis there, the tissue and that solution have the same water potential.
          - title: Collect the values for that solution
            text: |
              Sucrose stays as one particle, so $i = 1$. The temperature is $@{t} + 273 = @{t + 273}$ K, and an open beaker adds no pressure.
          - title: Calculate its water potential
            text: |
              Only the solute part remains, and the tissue shares this value.
              $$\begin{aligned} \Psi &= -(1)(@{c0})(0.0831)(@{t + 273}) \\ &\approx @{fix(psi, 1)}\ \text{bars} \end{aligned}$$
        takeaway: A tissue's water potential equals that of the solution in which its mass does not change.
      - id: gut-cotransport
        title: Blocking one of three transporters
        skill: 4
        kind: chain
        variants:
          - {target: the Na⁺/K⁺ pump, key: pump, na: 'Na⁺ keeps entering but is no longer removed, so it rises in the cytosol.', glu: 'As the Na⁺ gradient fades, the cotransporter loses its power to pull glucose in. Glucose still leaves through the carrier, so it falls.'}
          - {target: the cotransporter, key: co, na: 'A main way in for Na⁺ is closed while the pump keeps removing it, so it falls in the cytosol.', glu: 'Glucose no longer enters from the gut but still leaves through the carrier, so it falls toward the level in the blood.'}
        prompt: |
          The model shows a cell of the intestinal lining as it absorbs a meal. Its cytosol has less Na⁺ and more glucose than either the gut or the blood. A drug blocks @{target} only. How do the concentrations in the cytosol change?
        figures:
          - alt: A cotransporter brings sodium ions and glucose from the gut into the cell. An ATP-driven pump sends sodium ions from the cell to the blood. A carrier lets glucose pass from the cell to the blood.
            graph: |
              digraph {
                ranksep=0.18; node [shape=box, width=2.6]
                Gut; Cell; Blood
                node [shape=plain]
                a [label="Na⁺ and glucose, by cotransporter"]
                b [label="Na⁺, by pump"]; c [label="Glucose, by carrier"]
                Gut -> a [dir=none]; a -> Cell
                Cell -> {b c} [dir=none]; {b c} -> Blood
              }
        choice:
          pick: key
          options:
            - id: pump
              text: Na⁺ rises and glucose falls
              why: Na⁺ would rise if its exit were blocked. Here its entry is blocked and the pump still runs.
            - id: co
              text: Na⁺ falls and glucose falls
              why: The pump moves Na⁺ out of the cell, so stopping it makes Na⁺ build up inside.
            - id: same
              text: Na⁺ rises and glucose is unchanged
              why: Glucose stays high only while Na⁺ runs downhill through the cotransporter, and the drug ends that.
            - id: up
              text: Na⁺ falls and glucose rises
              why: Glucose would rise if its exit, the carrier, were blocked. This drug cuts off its entry.
        steps:
          - title: Find what drives glucose uphill
            text: |
              The pump spends ATP to keep Na⁺ low inside. Na⁺ then runs down its gradient through the cotransporter and drags glucose in with it.
          - title: Follow sodium after the drug
            text: |
              @{na}
          - title: Follow glucose after the drug
            text: |
              @{glu}
        takeaway: Cotransport uses no ATP itself, but it depends on the gradient that an ATP-driven pump maintains.
