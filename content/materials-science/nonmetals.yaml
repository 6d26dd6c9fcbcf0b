skills:
  - Predict coordination in a ceramic from ionic radii
  - Find and use a flexural strength from three-point bending
  - Calculate a polymer's average molar mass and chain length
  - Predict a polymer's behavior from its chains and glass transition
  - Find a composite's modulus along and across its fibers
  - Work out how fibers and matrix share a load
lessons:
  - id: ceramics
    title: Ceramics
    cards:
      - title: How many anions fit
        text: |
          In an ionic ceramic, a cation gathers as many anions as it can while still touching them all. So its **coordination number** follows from its radius divided by the anion's.

          | Radius ratio | Neighbors |
          |---|---|
          | 0.155 to 0.225 | 3 |
          | 0.225 to 0.414 | 4 |
          | 0.414 to 0.732 | 6 |
          | 0.732 to 1 | 8 |

          At each lower limit, the anions just touch each other too. Every contact joins one cation to one anion, so counting contacts from either side gives the same total.
      - title: Strength in bending
        text: |
          Ceramics are hard to grip and pull, so they are bent instead. A load $F$ at the middle of a **support span** $L$ stretches the opposite face, where the crack starts.

          For a bar of width $b$ and depth $d$, with $d$ measured along the load, the **flexural strength** is
          $$\sigma = \frac{3FL}{2bd^2}$$
          A bar 5 mm square that breaks at 500 N on a 30 mm span has a strength of $45{,}000/250 = 180$ MPa.
    problems:
      - id: coordination-from-radii
        title: The neighbors of a cation
        skill: 1
        variants:
          - {c: 72, a: 140, key: six}
          - {c: 40, a: 140, key: four}
          - {c: 112, a: 133, key: eight}
        let:
          r: c / a
        prompt: |
          A ceramic has cations of radius @{c} pm and anions of radius @{a} pm. The least radius ratios for 3, 4, 6 and 8 neighbors are 0.155, 0.225, 0.414 and 0.732. What shape do the anions around each cation most likely form?
        choice:
          pick: key
          options:
            - id: three
              text: A triangle of 3
              why: The cation is large enough to touch more than three anions, and more contacts lower the energy.
            - id: four
              text: A tetrahedron of 4
              why: Four would fit, but this ratio is above 0.414, so the cation can touch more.
            - id: six
              text: An octahedron of 6
              why: Six is expected only for ratios from 0.414 to 0.732.
            - id: eight
              text: A cube of 8
              why: Eight anions would leave a hole too large for this cation. Divide the cation's radius by the anion's, and not the reverse.
        verify: 'answer == ((a + c) * 2 / sqrt(3) >= 2 * a ? "eight" : (a + c) * sqrt(2) >= 2 * a ? "six" : (a + c) * sqrt(8 / 3) >= 2 * a ? "four" : "three")'
        steps:
          - title: Compare the sizes of the two ions
            text: |
              The cation sits in a hole among the anions, so its radius goes on top.
              $$\frac{@{c}}{@{a}} \approx @{fix(r, 3)}$$
          - title: Find the highest limit that this ratio passes
            text: |
              It is @{r > 0.732 ? "above even 0.732" : r > 0.414 ? "above 0.414 but below 0.732" : "above 0.225 but below 0.414"}.
          - title: Give the cation as many contacts as it can keep
            text: |
              It can touch @{key} anions, which spread out to the corners of @{r > 0.732 ? "a cube" : r > 0.414 ? "an octahedron" : "a tetrahedron"}.
        takeaway: A cation takes the highest coordination whose least radius ratio it exceeds.
      - id: strength-from-a-bend-test
        title: A strength from a bend test
        skill: 2
        variants:
          - {F: 840, L: 40, b: 10, d: 4}
          - {F: 360, L: 30, b: 4, d: 3}
          - {F: 600, L: 50, b: 12, d: 5}
        let:
          s: 3 * F * L / (2 * b * d^2)
        prompt: |
          A ceramic bar is @{1.25 * L} mm long, @{b} mm wide and @{d} mm deep. It breaks under the central load shown. What is its flexural strength?
        figures:
          - alt: A bar rests on two supports @{L} mm apart and overhangs both. A load of @{F} N presses down midway between them.
            diagram: |
              beam -1,0 9,0
              roller 0,0
              roller 8,0
              arrow 4,1.8 4,0.15 "@{F} N" red
              dim 0,0 8,0 "@{L} mm" below offset=42
        number:
          answer: s
          unit: MPa
          slips:
            - value: s * d / b
              why: That squares the width. The squared dimension is the depth, along the load.
            - value: 1.25 * s
              why: That uses the whole bar, but the overhanging ends carry no bending.
            - value: F / (b * d)
              why: That divides the load by the cross section, as in a tensile test.
        verify: 'near(integrate("answer * x / (d / 2) * b * x", -d / 2, d / 2), F / 2 * L / 2)'
        steps:
          - title: Pick out the length that is bent
            text: |
              Only the part between the supports bends, so $L = @{L}$ mm.
          - title: Locate the greatest tension
            text: |
              It is on the bottom face, under the load. For a rectangle with its depth $d = @{d}$ mm along the load, it is $3FL/(2bd^2)$.
          - title: Evaluate it at the breaking load
            text: |
              Newtons and millimeters give megapascals.
              $$\frac{3 \times @{F} \times @{L}}{2 \times @{b} \times @{d}^2} = @{s}\ \text{MPa}$$
        takeaway: In a bend test, use the span between the supports and square the dimension along the load.
      - id: neighbors-of-an-anion
        title: The neighbors of an anion
        skill: 1
        kind: chain
        variants:
          - {c: 61, a: 140, p: 1, q: 2, n: 6, says: two anions for every cation}
          - {c: 69, a: 140, p: 2, q: 3, n: 6, says: three anions for every two cations}
          - {c: 39, a: 140, p: 1, q: 2, n: 4, says: two anions for every cation}
        prompt: |
          An oxide has @{says}. Their radii are @{a} pm and @{c} pm, respectively. The least radius ratios for a cation to have 4, 6 and 8 neighbors are 0.225, 0.414 and 0.732.

          If all the anion sites are alike, how many cations touch each **anion**?
        number:
          answer: n * p / q
          slips:
            - value: n
              why: That is the cation's coordination. The two match only when the ions are equally numerous.
            - value: n * q / p
              why: That inverts the ratio. Anions are more numerous, so each gets fewer of the contacts.
        verify: 'near(answer * q / p, (a + c) * sqrt(2) >= 2 * a ? 6 : 4)'
        steps:
          - title: Find the coordination of the cation
            text: |
              The radius ratio is $@{c}/@{a} \approx @{fix(c / a, 3)}$, so each cation touches @{n} anions.
          - title: Count the contacts in one formula unit
            text: |
              With @{plural(p, "cation")}, there are $@{p} \times @{n} = @{p * n}$ contacts.
          - title: Share them among the anions
            text: |
              Each contact ends on one of @{q} anions, so each anion has $@{p * n}/@{q} = @{n * p / q}$.
        takeaway: The radius ratio gives the cation's coordination, and the formula then fixes the anion's.
      - id: load-for-another-bar
        title: The breaking load of a different bar
        skill: 2
        kind: chain
        variants:
          - {F: 300, L: 40, M: 60, b: 9, d: 3}
          - {F: 480, L: 30, M: 80, b: 8, d: 4}
          - {F: 200, L: 40, M: 50, b: 10, d: 4}
        prompt: |
          A ceramic bar with a section of @{b} mm by @{d} mm lies flat on supports @{L} mm apart. It breaks under a central load of @{F} N.

          A second bar of the same section stands **on its narrow edge** on supports @{M} mm apart. If its flexural strength is the same, what central load breaks it?
        number:
          answer: F * L / M * b / d
          unit: N
          slips:
            - value: F * L / M
              why: That allows only for the span. The area is unchanged, but a deeper section resists bending better.
            - value: F * L / M * (b / d)^2
              why: That increases the depth but forgets that the width has shrunk.
            - value: F * M / L * b / d
              why: That makes a longer span stronger. It gives the load more leverage.
        verify: 'stress(P, S, w, h) = (P * S / 4) * (h / 2) / (w * h^3 / 12); near(stress(answer, M, d, b), stress(F, L, b, d))'
        steps:
          - title: Find how the breaking load depends on the shape
            text: |
              Rearranging the bend formula gives $F = 2\sigma bd^2/(3L)$. At one strength, the load is proportional to $bd^2/L$.
          - title: Swap the width and the depth
            text: |
              Standing the bar on edge multiplies $bd^2$ by
              $$\frac{@{d} \times @{b}^2}{@{b} \times @{d}^2} = @{b / d}$$
          - title: Include the longer span
            text: |
              The load falls in inverse proportion to it.
              $$@{F} \times @{b / d} \times \frac{@{L}}{@{M}} = @{F * L / M * b / d}\ \text{N}$$
        takeaway: The same bar carries more in bending when its longer side lies along the load.
      - id: cell-edge-from-ionic-radii
        title: A cell edge from two ionic radii
        skill: 1
        kind: chain
        variants:
          - {c: 78, a: 140}
          - {c: 170, a: 196}
          - {c: 102, a: 181}
        let:
          big: c / a > 0.732
          U: 2 * (c + a)
          A: 'big ? U / sqrt(3) : U'
        prompt: |
          A cubic compound has equal numbers of cations (radius @{c} pm) and anions (radius @{a} pm). Predict its cell edge.

          For radius ratios from 0.414 to 0.732, the anions form an FCC cell, with cations at the middle of every edge and at the center. Above 0.732, the anions sit only at the corners, around one central cation.
        number:
          answer: A
          decimals: 0
          unit: pm
          slips:
            - value: 'big ? U : U / sqrt(3)'
              why: That uses the other structure, but the radius ratio here is @{fix(c / a, 2)}.
            - value: 'big ? 2 * a : 2 * sqrt(2) * a'
              why: That makes the anions touch each other. The cations are large enough to hold them apart.
        verify: 'near(norm(answer * (c > (sqrt(3) - 1) * a ? [0.5, 0.5, 0.5] : [0.5, 0, 0])), a + c)'
        steps:
          - title: Choose the structure from the sizes
            text: |
              The ratio is $@{c}/@{a} \approx @{fix(c / a, 3)}$, so each cation has @{big ? "eight neighbors, at the corners of the cell" : "six neighbors, in the FCC arrangement"}.
          - title: Find a line along which unlike ions touch
            text: |
              Each @{big ? "body diagonal" : "cell edge"} runs from the center of one anion, through a cation, to the center of another.
              $$@{a} + 2 \times @{c} + @{a} = @{U}\ \text{pm}$$
          - title: Relate that line to the edge
            text: |
              @{big ? "A body diagonal is √3 edges long, so dividing by √3 gives" : "That line is the edge itself, so the cell measures"} @{fix(A, 0)} pm.
        takeaway: In an ionic crystal, size the cell along a line on which cations touch anions.
  - id: polymers
    title: Polymers
    cards:
      - title: Two averages for chain size
        text: |
          A polymer's chains vary in molar mass, which is also called molecular weight. The **number average** weights each size by its fraction $x_i$ of the chains. The **weight average** uses its fraction $w_i$ of the mass.
          $$M_n = \sum x_iM_i, \quad M_w = \sum w_iM_i$$
          So $M_n$ is just the total mass over the total moles. Equal numbers of 10 and 30 kg/mol chains have $M_n = 20$ and $M_w = 25$ kg/mol.

          The **degree of polymerization** is $M_n$ divided by the molar mass of one repeat unit.
      - title: Glassy, rubbery or flowing
        text: |
          Below its **glass transition** $T_g$, a polymer is rigid. Above it, the disordered chains can move. An **amorphous** polymer then turns rubbery and, when hotter, flows.

          A **semicrystalline** one stays solid and tough until its crystals melt at $T_m$. Regular, unbranched chains crystallize best, which makes them denser and stiffer.

          **Crosslinks** are covalent bonds between chains, and they prevent flow or dissolving altogether. A few give a rubber above $T_g$, and many give a rigid thermoset.
        figures:
          - alt: The modulus of an amorphous polymer is high and level when glassy, drops steeply at the glass transition to a rubbery plateau, and then falls again as it flows.
            plot: |
              x 0..10 "Temperature" bare
              y 0..10 "log modulus" bare
              axes height=130 nogrid
              curve 0,8.4 2.6,8.1 3.6,6 4.6,3.9 7,3.4 8.8,0.4
              text 1.4,9.3 "glassy"
              text 6.2,4.7 "rubbery"
              text 9.2,2.4 "flows"
              xtick 3.6 "T_g"
    problems:
      - id: four-polymers-at-room-temperature
        title: Four polymers at room temperature
        skill: 4
        prompt: |
          Match each polymer to its behavior at 20 °C.

          | Polymer | Chains | $T_g$ (°C) |
          |---|---|---|
          | P | Long, amorphous | 100 |
          | Q | Lightly crosslinked | −70 |
          | R | Long, 60% crystalline | −100 |
          | S | Short, amorphous | −120 |

          Only Q has crosslinks, and only R has crystals.
        match:
          - left: Polymer P
            right: A rigid, glassy solid
            why: It is 80 °C below its glass transition, so its chains are frozen in place.
          - left: Polymer Q
            right: A rubber that springs back
            why: Its mobile chains uncoil under load and then coil up again, since the crosslinks keep them from sliding apart.
          - left: Polymer R
            right: A tough solid that can be drawn
            why: Its crystals carry load and can yield, while mobile chains between them prevent shattering.
          - left: Polymer S
            right: A thick liquid
            why: Its chains are mobile, and nothing ties them together.
        steps:
          - title: Compare each glass transition with the room
            text: |
              Only P has its $T_g$ above 20 °C, so only P is a glass.
          - title: Look for what holds the mobile chains
            text: |
              Sparse crosslinks let Q stretch far and recover. Crystals hold R more firmly, and deform permanently when it is drawn.
          - title: Consider the chains with no anchors
            text: |
              The short chains of S slide past each other freely, so it flows.
        takeaway: Above the glass transition, a polymer's behavior depends on what ties its chains together.
      - id: degree-of-polymerization
        title: Repeat units in an average chain
        skill: 3
        kind: chain
        variants:
          - {X: [10, 40, 30, 20], name: polypropylene, C: 3, H: 6}
          - {X: [40, 30, 20, 10], name: polyethylene, C: 2, H: 4}
          - {X: [10, 20, 40, 30], name: polystyrene, C: 8, H: 8}
        let:
          M: dot(X, [20, 40, 60, 80]) / 100
          m: 12 * C + H
        prompt: |
          The chart groups the chains in a sample of @{name} by molar mass. Its repeat unit has @{C} carbon atoms (12.0 g/mol) and @{H} hydrogen atoms (1.0 g/mol). What is the number-average degree of polymerization?
        figures:
          - alt: Chains of 20, 40, 60 and 80 kg/mol make up @{X[1]}, @{X[2]}, @{X[3]} and @{X[4]} percent of all the chains.
            plot: |
              categories "20" "40" "60" "80" title="Molar mass (kg/mol)"
              y 0..50 "% of chains" step=10
              axes height=140
              bars @{X[1]} @{X[2]} @{X[3]} @{X[4]} values
        number:
          answer: 1000 * M / m
          significant: 3
          slips:
            - value: 50000 / m
              why: That averages the four sizes equally, although they are not equally common.
            - value: M / m
              why: That divides kilograms per mole by grams per mole.
        verify: 'near(100 * answer, sumOf(f(k) = X[k] * 20000 * k / (12 * C + H), 1, 4))'
        steps:
          - title: Weight each size by its share of the chains
            text: |
              Multiplying each molar mass by its fraction gives four contributions, in kg/mol.
              $$@{X[1] / 5} + @{X[2] * 2 / 5} + @{X[3] * 3 / 5} + @{X[4] * 4 / 5} = @{M}$$
          - title: Find the molar mass of one repeat unit
            text: |
              Its atoms add up to $@{C} \times 12 + @{H} = @{m}$ g/mol.
          - title: Count the units in the average chain
            text: |
              Put both masses in grams per mole.
              $$\frac{@{commas(1000 * M)}}{@{m}} \approx @{sig(1000 * M / m, 3)}$$
        takeaway: The degree of polymerization is the average chain's mass measured in repeat units.
      - id: branches-and-properties
        title: The effect of branching
        skill: 4
        prompt: |
          Two polyethylenes have the same molar mass and are cooled from the melt in the same way. One has nearly unbranched chains, and the other has many side branches. At room temperature, how does the **branched** one compare?
        choice:
          right: It is less dense and less stiff
          wrong:
            - text: It is denser and stiffer
              why: That treats branches as crosslinks or as filler. They join no chains together, and they hold neighbors apart.
            - text: It is less dense but stiffer
              why: Branches do open up the packing, but that removes the crystals that supply the stiffness.
            - text: It is denser but less stiff
              why: The softer, disordered regions are also the more loosely packed ones, so density falls with stiffness.
        steps:
          - title: Ask how well each kind of chain can pack
            text: |
              A crystal needs long, regular lengths of chain side by side. Branch points do not fit, so the branched polymer is less crystalline.
          - title: Link the packing to density
            text: |
              Disordered regions hold fewer chains in a given volume, so the density is lower.
          - title: Link the packing to stiffness
            text: |
              Polyethylene is far above its glass transition at room temperature. Its disordered regions are soft, so having more of them lowers the modulus.
        takeaway: Anything that makes a chain irregular lowers its crystallinity, and with it the density and stiffness.
      - id: structure-from-a-modulus-curve
        title: Chain structure from a modulus curve
        skill: 4
        kind: chain
        prompt: |
          The graph shows a polymer's modulus up to the temperature at which it starts to decompose. In a good solvent, even when hot, it swells but does not dissolve. What is its structure?
        figures:
          - alt: The modulus is about 2000 MPa below −70 °C. It drops to about 2 MPa by −20 °C, and stays level from there to 250 °C.
            plot: |
              x -150..250 "Temperature (°C)" ticks=-100,0,100,200
              y 0.1..1e4 "Modulus (MPa)" log
              fn 10^(0.3 + 3/(1 + exp((x + 48)/7)))
        choice:
          right: Amorphous, with a few crosslinks
          wrong:
            - text: Amorphous, with no crosslinks
              why: Unlinked chains would dissolve, and the plateau would end in flow as they slid apart.
            - text: Highly crystalline, with no crosslinks
              why: Crystals would keep the modulus far higher above the glass transition, and then give a second drop on melting.
            - text: Amorphous, with dense crosslinks
              why: A tight network would not dissolve either, but it could not soften to only 2 MPa or swell much.
        steps:
          - title: Interpret the size of the drop
            text: |
              The modulus falls about a thousandfold near −50 °C. Nearly the whole material goes through a glass transition, so it has few crystals, if any.
          - title: Interpret the length of the plateau
            text: |
              It neither flows when hot nor dissolves. Covalent links must join its chains into one network.
          - title: Interpret the height of the plateau
            text: |
              A modulus of 2 MPa is that of a soft rubber. The chains can uncoil a long way between links, so the links are sparse.
        takeaway: A low rubbery plateau that never ends in flow is the mark of light crosslinking.
      - id: number-average-of-a-blend
        title: The average of a blend
        skill: 3
        kind: chain
        variants:
          - {p: 10, A: 5, B: 180}
          - {p: 20, A: 10, B: 200}
          - {p: 5, A: 2, B: 95}
        let:
          n: p / A + (100 - p) / B
        prompt: |
          A blend is made from @{p} kg of short chains of @{A} kg/mol and @{100 - p} kg of long chains of @{B} kg/mol. What is its number-average molar mass?
        number:
          answer: 100 / n
          decimals: 1
          unit: kg/mol
          slips:
            - value: (p * A + (100 - p) * B) / 100
              why: That weights each size by its share of the mass, which gives the weight average.
            - value: (A + B) / 2
              why: That assumes equal numbers of short and long chains.
        verify: near(p / A * (answer - A), (100 - p) / B * (B - answer))
        steps:
          - title: Count the chains of each kind
            text: |
              A number average needs moles and not masses. There are $@{p}/@{A} = @{p / A}$ mol of short chains and $@{100 - p}/@{B} = @{(100 - p) / B}$ mol of long ones.
          - title: Share the whole mass among all the chains
            text: |
              The blend has a mass of 100 kg.
              $$M_n = \frac{100}{@{n}} \approx @{fix(100 / n, 1)}\ \text{kg/mol}$$
          - title: See why the result is so low
            text: |
              The short chains are only @{p}% of the mass, but they are about @{fix(100 * p / A / n, 0)}% of the molecules.
        takeaway: A small mass of short chains pulls the number average down sharply.
  - id: fiber-composites
    title: Fiber Composites
    cards:
      - title: Along and across the fibers
        text: |
          Take continuous, aligned fibers, well bonded to a **matrix**, with the **volume** fractions $V_f$ and $V_m = 1 - V_f$.

          Pulled **along** the fibers, both phases have the same strain, and their moduli add.
          $$E_L = V_fE_f + V_mE_m$$
          Pulled **across** them, both are taken to have the same stress, and their stretches add.
          $$\frac{1}{E_T} = \frac{V_f}{E_f} + \frac{V_m}{E_m}$$
          Equal volumes of 90 GPa fibers and a 10 GPa matrix give 50 GPa along, but only 18 GPa across.
        figures:
          - alt: Two blocks are pulled horizontally. In one, the fibers run along the pull. In the other, they run across it.
            diagram: |
              rect 0,0 3,2 gray
              line 0,0.5 3,0.5 blue thick
              line 0,1 3,1 blue thick
              line 0,1.5 3,1.5 blue thick
              arrow 3.1,1 4,1 orange
              arrow -0.1,1 -1,1 orange
              text 1.5,-0.6 "same strain"
              rect 6,0 9,2 gray
              line 6.75,0 6.75,2 blue thick
              line 7.5,0 7.5,2 blue thick
              line 8.25,0 8.25,2 blue thick
              arrow 9.1,1 10,1 orange
              arrow 5.9,1 5,1 orange
              text 7.5,-0.6 "same stress"
      - title: The stiff phase takes the load
        text: |
          Along the fibers, one strain $\varepsilon$ gives the stresses $E_f\varepsilon$ and $E_m\varepsilon$. Each acts on its own share of the cross section, which equals its volume fraction. So the forces are in the ratio
          $$\frac{F_f}{F_m} = \frac{V_fE_f}{V_mE_m}$$
          For equal volumes of 90 GPa fibers and a 10 GPa matrix, this is 9. The fibers carry 9 parts in 10, or 90% of the **whole** load.
    problems:
      - id: fibers-for-a-target-modulus
        title: Enough fiber for a target stiffness
        skill: 5
        variants:
          - {f: 72, m: 4, E: 38}
          - {f: 230, m: 5, E: 140}
          - {f: 124, m: 4, E: 46}
        prompt: |
          A rod has continuous, aligned fibers with a modulus of @{f} GPa in a resin with a modulus of @{m} GPa. What percentage of its volume must be fiber for a modulus of @{E} GPa along the fibers?
        number:
          answer: 100 * (E - m) / (f - m)
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * E / f
              why: That leaves out the resin's contribution to the stiffness.
            - value: 100 * (1 / m - 1 / E) / (1 / m - 1 / f)
              why: That adds reciprocals, which is the rule for loading across the fibers.
        verify: 'near(answer * f * 0.002 + (100 - answer) * m * 0.002, 100 * E * 0.002)'
        steps:
          - title: Choose the rule for this direction
            text: |
              Fibers and resin stretch together, so their moduli add by volume.
              $$@{E} = @{f}V_f + @{m}(1 - V_f)$$
          - title: Collect the terms in the fiber fraction
            text: |
              Each bit of fiber replaces some resin, so it adds only the difference of the moduli.
              $$@{E - m} = @{f - m}V_f$$
          - title: Solve for the fraction
            text: |
              Dividing gives $@{E - m}/@{f - m} = @{(E - m) / (f - m)}$, so the rod must be @{100 * (E - m) / (f - m)}% fiber.
        takeaway: Along the fibers, the modulus rises in a straight line from the matrix value to the fiber value.
      - id: share-of-the-load
        title: The load that the fibers carry
        skill: 6
        variants:
          - {f: 72, m: 3.0, v: 30, name: Glass fibers in polyester}
          - {f: 400, m: 70, v: 35, name: Silicon carbide fibers in aluminum}
          - {f: 380, m: 110, v: 40, name: Ceramic fibers in titanium}
        let:
          A: f * v / 100
          B: m * (100 - v) / 100
        prompt: |
          @{name} are continuous and aligned, and make up @{v}% of the volume. The fibers have a modulus of @{f} GPa, and the matrix @{m} GPa. What percentage of an elastic load along the fibers do the fibers carry?
        number:
          answer: 100 * A / (A + B)
          decimals: 1
          unit: '%'
          slips:
            - value: v
              why: That gives both phases the same stress. They have the same strain, so the stiffer one is more highly stressed.
            - value: 100 * f / (f + m)
              why: That compares the moduli alone, as if the two phases had equal areas.
        verify: near(answer / v / f, (100 - answer) / (100 - v) / m)
        steps:
          - title: Identify what the two phases have in common
            text: |
              They are bonded side by side, so they share one strain. Each force is then proportional to modulus times area.
          - title: Weight each modulus by its share of the section
            text: |
              The fibers contribute $@{v / 100} \times @{f} = @{A}$ GPa, and the matrix $@{(100 - v) / 100} \times @{m} = @{B}$ GPa.
          - title: Take the fibers' part of the total
            text: |
              It is well above their share of the volume.
              $$\frac{@{A}}{@{A} + @{B}} \approx @{fix(100 * A / (A + B), 1)}\%$$
        takeaway: Phases that stretch together share a load in proportion to modulus times volume fraction.
      - id: stretch-across-the-fibers
        title: The stretch of a composite block
        skill: 5
        kind: chain
        variants:
          - {f: 75, m: 4.0, v: 60, s: 20, L: 100}
          - {f: 80, m: 2.5, v: 40, s: 12, L: 200}
          - {f: 70, m: 3.25, v: 35, s: 16, L: 150}
        let:
          c: round(v / 100 / f + (1 - v / 100) / m, 8)
        prompt: |
          The block shown is @{L} mm long and is @{v}% glass fiber by volume. The fibers have a modulus of @{f} GPa, and the resin @{m} GPa. Using the equal-strain or equal-stress model, whichever suits this loading, how much does it lengthen?
        figures:
          - alt: A block @{L} mm long is pulled horizontally with a stress of @{s} MPa. Its fibers run vertically.
            diagram: |
              rect 0,0 6,2.6 gray
              line 1,0 1,2.6 blue thick
              line 2,0 2,2.6 blue thick
              line 3,0 3,2.6 blue thick
              line 4,0 4,2.6 blue thick
              line 5,0 5,2.6 blue thick
              text 3,3.1 "fibers" blue
              arrow 6.1,1.3 7.6,1.3 "@{s} MPa" orange tip
              arrow -0.1,1.3 -1.6,1.3 orange
              dim 0,0 6,0 "@{L} mm" below
        number:
          answer: s * c * L / 1000
          decimals: 3
          unit: mm
          slips:
            - value: s * L / (10 * (v * f + (100 - v) * m))
              why: That uses the modulus along the fibers, but this load runs across them.
            - value: s * L / (1000 * m)
              why: That treats the whole length as resin. Part of it is stiff glass, which hardly stretches.
        verify: 'near(answer, sumOf(f2(k) = L / 100 * s / (1000 * (k <= v ? f : m)), 1, 100))'
        steps:
          - title: Trace the path of the load
            text: |
              It passes through resin and fiber in turn, so both carry @{s} MPa and their stretches add.
          - title: Find the modulus in that direction
            text: |
              Add the reciprocals by volume, with the moduli in GPa.
              $$\frac{1}{E_T} = \frac{@{v / 100}}{@{f}} + \frac{@{(100 - v) / 100}}{@{m}} = @{c}$$
              So $E_T$ is about @{fix(1000 / c, 0)} MPa.
          - title: Turn the stress into an extension
            text: |
              Multiply the strain, $\sigma/E_T$, by the length.
              $$\frac{@{s}}{@{fix(1000 / c, 0)}} \times @{L} \approx @{fix(s * c * L / 1000, 3)}\ \text{mm}$$
        takeaway: Across the fibers, the soft matrix supplies nearly all of the stretch.
      - id: modulus-from-a-burn-off
        title: A modulus from a burn-off test
        skill: 5
        kind: chain
        variants:
          - {W: 16.0, g: 10.0}
          - {W: 19.8, g: 15.0}
          - {W: 15.9, g: 7.5}
        let:
          a: g / 2.5
          b: round((W - g) / 1.2, 6)
          V: a / (a + b)
        prompt: |
          A @{W} g piece of a composite leaves @{g} g of continuous, aligned glass fibers when its resin is burned away. It had no voids. What was its modulus along the fibers?

          | Phase | Density (g/cm³) | Modulus (GPa) |
          |---|---|---|
          | Glass | 2.5 | 72 |
          | Resin | 1.2 | 3.0 |
        number:
          answer: 72 * V + 3 * (1 - V)
          decimals: 1
          unit: GPa
          slips:
            - value: 3 + 69 * g / W
              why: That uses mass fractions. The phases share the cross section by volume.
            - value: 72 * V
              why: That counts only the fibers. The resin carries a little of the load too.
        verify: 'v = (answer - 3) / 69; near(2.5 * v / (2.5 * v + 1.2 * (1 - v)), g / W)'
        steps:
          - title: Turn each mass into a volume
            text: |
              The glass fills $@{g}/2.5 = @{a}$ cm³. The @{round(W - g, 6)} g that burned away filled $@{round(W - g, 6)}/1.2 = @{b}$ cm³.
          - title: Find the fibers' share of the volume
            text: |
              Glass is the denser phase, so this is less than its share of the mass.
              $$V_f = \frac{@{a}}{@{a} + @{b}} \approx @{fix(V, 3)}$$
          - title: Add the moduli by volume
            text: |
              Along the fibers, both phases have the same strain. In GPa,
              $$72 \times @{fix(V, 3)} + 3 \times @{fix(1 - V, 3)} \approx @{fix(3 + 69 * V, 1)}$$
        takeaway: Convert mass fractions to volume fractions before using a rule of mixtures.
      - id: load-at-a-fiber-limit
        title: The load at a limit on fiber stress
        skill: 6
        kind: chain
        variants:
          - {A: 200, v: 40, f: 70, m: 3.5, s: 600}
          - {A: 150, v: 30, f: 80, m: 4.0, s: 800}
          - {A: 80, v: 25, f: 120, m: 3.0, s: 1000}
        let:
          a: A * v / 100
          t: s * m / f
          F: (s * a + t * (A - a)) / 1000
        prompt: |
          A tie with a cross section of @{A} mm² is @{v}% continuous, aligned fibers by volume. Their modulus is @{f} GPa, and the matrix's is @{m} GPa. Both stay elastic. What total load along the fibers brings the fiber stress to @{s} MPa?
        number:
          answer: F
          decimals: 1
          unit: kN
          slips:
            - value: s * A / 1000
              why: That applies the fiber stress to the whole section. The matrix is far less stressed.
            - value: s * a / 1000
              why: That is the force in the fibers alone. The matrix adds its own share.
        verify: 'near(1000 * answer / A / (f * v / 100 + m * (1 - v / 100)) * f, s)'
        steps:
          - title: Use the shared strain to find the matrix stress
            text: |
              At one strain, the stresses are in the ratio of the moduli.
              $$@{s} \times \frac{@{m}}{@{f}} = @{t}\ \text{MPa}$$
          - title: Find the force in each phase
            text: |
              The fibers fill @{a} mm² of the section, and the matrix fills @{A - a} mm².
              $$@{s} \times @{a} = @{commas(s * a)}\ \text{N}$$
              $$@{t} \times @{A - a} = @{commas(t * (A - a))}\ \text{N}$$
          - title: Add the two forces
            text: |
              They act side by side, so the tie carries @{fix(F, 1)} kN. The fibers take @{fix(s * a / F / 10, 0)}% of it.
        takeaway: A limit on one phase fixes the common strain, and that strain fixes the stress in the other.
