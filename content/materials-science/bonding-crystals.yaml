skills:
  - Link electronegativity to bond type and properties
  - Read stiffness and melting behavior from bond energy curves
  - Count atoms, neighbors and filled space in cubic cells
  - Connect a crystal's density with its unit cell
  - Give Miller indices to directions and planes
  - Turn diffraction angles into spacings with Bragg's law
lessons:
  - id: bonds-and-properties
    title: Bonds and Properties
    cards:
      - title: Who holds the electrons
        text: |
          **Electronegativity** $X$ measures how strongly an atom attracts bonding electrons.

          - Two low values give **metallic** bonding. Free electrons conduct, and the solid can often be bent.
          - Two high, similar values give **covalent** bonding. A network of these bonds is hard and has no free ions.
          - A large gap gives **ionic** bonding. The brittle solid insulates, but its melt conducts.

          Most bonds are mixed. Pauling's estimate of the ionic fraction is
          $$f = 1 - e^{-(\Delta X)^2/4}$$
          A gap of 1.0 gives $f \approx 0.22$.
      - title: Reading an energy well
        text: |
          Two bonded atoms rest at the spacing $r_0$ where their energy is lowest. A **deeper** well takes more heat to escape, so the melting point tends to be higher. A **more sharply curved** bottom makes a stiffer solid.

          Near the bottom, the bond acts as a spring of stiffness $S$. A small stretch $\delta$ raises its energy by
          $$\Delta U = \tfrac12 S\delta^2$$
          With one bond in each area $r_0^2$, the elastic modulus is roughly $S/r_0$.
        figures:
          - alt: Bond energy falls steeply to a minimum at the spacing r zero, and then rises slowly toward zero.
            plot: |
              x 0.6..2.4 "Spacing" bare
              y -1.4..0.8 "Energy" bare
              axes height=130 nogrid
              fn (1 - exp(-3*(x - 1)))^2 - 1
              point 1,-1 "r_0" below
    problems:
      - id: bond-from-electronegativity
        title: The bonding in three solids
        skill: 1
        prompt: |
          Use these electronegativities to match each solid to its main type of bonding.

          | Element | $X$ | Element | $X$ |
          |---|---|---|---|
          | K | 0.8 | Cl | 3.2 |
          | Mg | 1.3 | Al | 1.6 |
          | B | 2.0 | C | 2.6 |
        match:
          - left: A solid of K and Cl
            right: Ionic
            why: A gap of 2.4 is enough for chlorine to take an electron from potassium.
          - left: A solid of Mg and Al
            right: Metallic
            why: Neither atom holds its outer electrons firmly, so they are pooled.
          - left: A solid of B and C
            right: Covalent
            why: Both atoms hold electrons firmly, and neither can take them from the other.
        steps:
          - title: Find the gap within each pair
            text: |
              Electron transfer needs a large gap. For K and Cl it is $3.2 - 0.8 = 2.4$, so that solid is ionic. The other gaps are only 0.3 and 0.6.
          - title: Look at the close pair with low values
            text: |
              Mg and Al both have low values and release electrons to the whole crystal, which is metallic bonding.
          - title: Look at the close pair with higher values
            text: |
              B and C both hold their electrons too firmly to release them. They share localized pairs instead, which is covalent bonding.
        takeaway: The gap in electronegativity picks out ionic bonds, and the level separates metallic from covalent ones.
      - id: ionic-fraction
        title: How ionic a ceramic's bond is
        skill: 1
        variants:
          - {name: magnesia, A: magnesium, B: oxygen, p: 1.3, q: 3.4}
          - {name: aluminum nitride, A: aluminum, B: nitrogen, p: 1.6, q: 3.0}
          - {name: silicon carbide, A: silicon, B: carbon, p: 1.9, q: 2.6}
        let:
          d: round(q - p, 6)
          c: exp(-d^2 / 4)
        prompt: |
          The electronegativities of @{A} and @{B} are @{p} and @{q}. Use Pauling's estimate of the ionic fraction,
          $$f = 1 - e^{-(\Delta X)^2/4}$$
          What percentage of the bonding in @{name} is **covalent**?
        number:
          answer: 100 * c
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * (1 - c)
              why: That is the ionic share. The covalent share is what remains.
            - value: 100 * exp(-d / 4)
              why: That leaves the electronegativity gap unsquared.
        verify: near(p + sqrt(-4 * log(answer / 100)), q)
        steps:
          - title: Turn the electronegativity gap into the exponent
            text: |
              Only the difference matters, and it is $@{q} - @{p} = @{d}$.
              $$\frac{@{d}^2}{4} = @{round(d^2 / 4, 6)}$$
          - title: Find the ionic share
            text: |
              This measures how far the electrons shift toward @{B}.
              $$f = 1 - e^{-@{round(d^2 / 4, 6)}} \approx @{fix(1 - c, 3)}$$
          - title: Take the rest as covalent
            text: |
              The two shares total 100%, which leaves @{fix(100 * c, 1)}%. The bonding is mainly @{c > 0.5 ? "covalent" : "ionic"}.
        takeaway: Ceramic bonds lie on a scale from covalent to ionic, set by the gap in electronegativity.
      - id: two-energy-wells
        title: Two solids from their energy curves
        skill: 2
        prompt: |
          Solids P and Q have the same crystal structure and these bond energy curves. Which prediction do the curves support?
        figures:
          - alt: Both wells have their minimum at 0.3 nm. P is a broad well 4 eV deep. Q is a much narrower, sharply curved well 2.5 eV deep.
            plot: |
              x 0.2..0.6 "Spacing (nm)" step=0.1
              y -5..2 "Energy (eV)" step=1
              axes height=190
              fn 4*((1 - exp(-9*(x - 0.3)))^2 - 1) "P" at=0.42
              fn 2.5*((1 - exp(-30*(x - 0.3)))^2 - 1) "Q" dashed at=0.345
        choice:
          right: P melts higher, and Q is stiffer
          wrong:
            - text: P melts higher and is also stiffer
              why: That reads stiffness from the depth. It comes from the curvature at the bottom, where Q is sharper.
            - text: Q melts higher and is also stiffer
              why: The minimum of Q is higher on the page, but that means less energy is needed to break its bonds.
            - text: Q melts higher, and P is stiffer
              why: That swaps the two features. Depth resists melting, and curvature resists a small stretch.
        steps:
          - title: Compare the energy needed to part the atoms
            text: |
              Climbing from the minimum to zero takes 4 eV for P and 2.5 eV for Q. So P should stay solid to a higher temperature.
          - title: Compare the cost of a small stretch
            text: |
              Elastic strain moves atoms only slightly from 0.3 nm. Over that short distance, the energy of Q climbs much faster, so Q is stiffer.
          - title: Keep the two conclusions apart
            text: |
              Deep wells are often sharply curved too, so many high-melting solids are stiff. These curves show that the link is a trend and not a rule.
        takeaway: A well's depth points to the melting temperature, and its curvature sets the stiffness.
      - id: elements-from-behavior
        title: Working back from bench tests
        skill: 1
        kind: chain
        variants:
          - {seen: 'shatters under a hammer and insulates at room temperature. Its melt conducts well and is decomposed by a direct current', type: ionic, clue: 'Charges that are locked in the solid, move in the melt and are discharged at electrodes must be ions', need: 'one atom that gives up electrons easily and one that attracts them strongly', pair: 1.0 and 3.2, key: ionic}
          - {seen: 'flattens under a hammer and conducts well at room temperature. Its melt also conducts, and is not decomposed by a direct current', type: metallic, clue: 'Conduction in the cold solid, with no chemical change in the melt, points to free electrons', need: 'two atoms that both hold their outer electrons loosely', pair: 1.0 and 1.3, key: metal}
        prompt: |
          A solid made of two elements @{seen}. Which electronegativities do its elements most likely have?
        choice:
          pick: key
          options:
            - id: ionic
              text: 1.0 and 3.2
              why: That large gap gives an ionic solid, which would be brittle and would insulate when cold.
            - id: metal
              text: 1.0 and 1.3
              why: Two low values give free electrons, which would conduct in the solid too.
            - id: network
              text: 2.0 and 2.6
              why: That pair shares electrons in covalent bonds, which supply neither free electrons nor free ions.
            - id: high
              text: 3.0 and 3.4
              why: Two strong attractors form covalent molecules. High values alone create neither ions nor free electrons.
        steps:
          - title: Decide what carries the current
            text: |
              @{clue}.
          - title: Check that against the hammer test
            text: |
              @{key == "ionic" ? "Sliding a plane of ions can bring like charges together, so the crystal splits." : "An electron sea lets planes of atoms slide without losing their bonds."} Both tests indicate @{type} bonding.
          - title: Find the pair that bonds in that way
            text: |
              It takes @{need}. The values @{pair} fit.
        takeaway: How a solid conducts and deforms reveals where its bonding electrons are.
      - id: modulus-from-a-well
        title: A modulus from one bond
        skill: 2
        kind: chain
        variants:
          - {U: 4.0, d: 5, r: 0.25}
          - {U: 3.6, d: 6, r: 0.29}
          - {U: 4.4, d: 4, r: 0.26}
        let:
          S: round(200 * U / d^2, 6)
        prompt: |
          A metal's bond energy curve has its minimum at $r_0 = @{r}$ nm. Stretching the bond by @{d} pm raises its energy by $@{U} \times 10^{-22}$ J.

          Treat each bond as a linear spring along the load, with one bond in each area $r_0^2$. What elastic modulus does this predict? (1 pm is $10^{-12}$ m.)
        number:
          answer: S / r
          significant: 3
          unit: GPa
          slips:
            - value: S / r / 2
              why: That leaves the half out of the spring's energy, which halves the stiffness.
            - value: S / r * d / (1000 * r)
              why: That is the stress at this stretch. The modulus is that stress divided by the strain.
        verify: 'near(integrate("answer * 1e9 * x", 0, d / (1000 * r)) * r^3 * 1e-5, U)'
        steps:
          - title: Get the bond's stiffness from the energy stored
            text: |
              A spring stores $\tfrac12 S\delta^2$, so $S = 2\Delta U/\delta^2$.
              $$S = \frac{2 \times @{U} \times 10^{-22}}{(@{d} \times 10^{-12})^2} = @{S}\ \text{N/m}$$
          - title: Turn force and stretch into stress and strain
            text: |
              The force $S\delta$ acts on the area $r_0^2$, and the strain is $\delta/r_0$.
              $$E = \frac{S\delta/r_0^2}{\delta/r_0} = \frac{S}{r_0}$$
          - title: Divide by the spacing
            text: |
              Newtons per meter divided by nanometers gives gigapascals.
              $$E = \frac{@{S}}{@{r}} \approx @{sig(S / r, 3)}\ \text{GPa}$$
        takeaway: The elastic modulus is set by the bonds themselves, which is why processing hardly changes it.
  - id: cubic-cells
    title: Cubic Cells
    cards:
      - title: Three ways to fill a cube
        text: |
          A **unit cell** owns $\tfrac18$ of each corner atom, $\tfrac14$ of an edge atom, $\tfrac12$ of a face atom and all of an inner one. The **coordination number** (CN) counts an atom's nearest neighbors.

          Atoms of radius $R$ touch along the edge $a$ in simple cubic (SC), the body diagonal in body-centered cubic (BCC), and the face diagonal in face-centered cubic (FCC).

          | Cell | Atoms | CN | $a$ |
          |---|---|---|---|
          | SC | 1 | 6 | $2R$ |
          | BCC | 2 | 8 | $4R/\sqrt3$ |
          | FCC | 4 | 12 | $4R/\sqrt2$ |
        figures:
          - alt: On one face of an FCC cell, a central atom touches four corner atoms, so the face diagonal is four radii long.
            diagram: |
              height 140
              rect 0,0 4,4
              sector 0,0 1.414 0..90 blue
              sector 4,0 1.414 90..180 blue
              sector 4,4 1.414 180..270 blue
              sector 0,4 1.414 270..360 blue
              circle 2,2 1.414 blue fill
              line 0,0 4,4 orange
              text 1.6,2.5 "4R"
              dim 0,0 4,0 "a" below
      - title: One cell speaks for the crystal
        text: |
          The **packing factor** is the volume of a cell's atoms divided by $a^3$. It is 0.52 for SC, 0.68 for BCC and 0.74 for FCC.

          The density is a cell's mass over its volume. With $n$ atoms of molar mass $M$,
          $$\rho = \frac{nM}{N_A a^3}$$
          BCC chromium has $M = 52.0$ g/mol and $a = 0.288$ nm. Since 1 nm is $10^{-7}$ cm, a cell holds $1.727 \times 10^{-22}$ g in $2.389 \times 10^{-23}$ cm³, which is 7.23 g/cm³.
    problems:
      - id: formula-from-a-cell
        title: A formula from a unit cell
        skill: 3
        prompt: |
          A ceramic's cubic cell has an A atom at its center, a B atom at every corner, and an oxygen atom at the middle of every edge. What is the ratio of A to B to oxygen atoms in a large crystal?
        choice:
          right: '1 : 1 : 3'
          wrong:
            - text: '1 : 8 : 12'
              why: That counts every atom that touches the cell, although most are shared with neighboring cells.
            - text: '1 : 1 : 6'
              why: That shares an edge between two cells, as for a face. Four cells meet along an edge.
            - text: '1 : 2 : 3'
              why: That shares a corner among the four cells of one layer. The four in the next layer share it too.
        steps:
          - title: Share out the corner atoms
            text: |
              A cube has 8 corners, and 8 cells meet at each. The cell owns $8/8 = 1$ B atom.
          - title: Share out the edge atoms
            text: |
              It has 12 edges, and 4 cells meet along each. That gives $12/4 = 3$ oxygen atoms.
          - title: Add the atom that is not shared
            text: |
              The central A belongs wholly to this cell, so the crystal's formula is $\ce{ABO3}$.
        takeaway: Divide each atom by the number of cells that share its site.
      - id: density-from-a-radius
        title: The density of an FCC metal
        skill: 4
        kind: chain
        variants:
          - {name: Nickel, R: 0.125, M: 58.69}
          - {name: Silver, R: 0.144, M: 107.87}
          - {name: Aluminum, R: 0.143, M: 26.98}
        let:
          a: 4 * R / sqrt(2)
          V: (a * 1e-7)^3
          m: 4 * M / 6.022e23
        prompt: |
          @{name} is FCC, with an atomic radius of @{R} nm and a molar mass of @{M} g/mol. What is its theoretical density? Use $N_A = 6.022 \times 10^{23}$ per mole.
        number:
          answer: m / V
          significant: 3
          unit: g/cm³
          slips:
            - value: m / (2 * R * 1e-7)^3
              why: That makes the atoms touch along the cube's edge. In FCC, they touch along a face diagonal.
            - value: m / (4 * R / sqrt(3) * 1e-7)^3
              why: That uses the body diagonal, which gives the edge of a BCC cell.
            - value: m / V / 4
              why: That puts one atom in the cell. An FCC cell owns four.
        verify: near(answer / M * 6.022e23 * 4 / 3 * pi * (R * 1e-7)^3, pi / sqrt(18))
        steps:
          - title: Size the cell from the line on which atoms touch
            text: |
              The face diagonal, $\sqrt2\,a$, is four radii long.
              $$a = \frac{4 \times @{R}}{\sqrt2} \approx @{sig(a, 4)}\ \text{nm}$$
              That is $@{sci(a * 1e-7, 4)}$ cm, so the volume is $@{sci(V, 4)}$ cm³.
          - title: Find the mass in one cell
            text: |
              Eight corners and six faces supply $1 + 3 = 4$ atoms.
              $$\frac{4 \times @{M}}{6.022 \times 10^{23}} \approx @{sci(m, 4)}\ \text{g}$$
          - title: Divide the mass by the volume
            text: |
              The crystal is this cell repeated, so it has the same density.
              $$\frac{@{sci(m, 4)}}{@{sci(V, 4)}} \approx @{sig(m / V, 3)}\ \text{g/cm}^3$$
        takeaway: The structure supplies both the number of atoms in a cell and the link between radius and edge.
      - id: packing-of-two-sizes
        title: Packing with two sizes of sphere
        skill: 3
        kind: chain
        variants:
          - {R: 0.181, r: 0.170}
          - {R: 0.220, r: 0.170}
          - {R: 0.196, r: 0.165}
        let:
          a: 2 * (R + r) / sqrt(3)
          W: 4 / 3 * pi * (R^3 + r^3)
        prompt: |
          A cubic cell has an ion of radius @{R} nm at each corner and one of radius @{r} nm at its center. The central ion touches the corner ions, which do not touch each other. What is the packing factor?
        figures:
          - alt: A slice through two opposite edges of the cube is a rectangle of height a and width root 2 times a. The central ion touches the four corner ions along its diagonals.
            diagram: |
              height 150
              rect 0,0 5.657,4
              sector 0,0 @{4 * R / a} 0..90 blue
              sector 5.657,0 @{4 * R / a} 90..180 blue
              sector 5.657,4 @{4 * R / a} 180..270 blue
              sector 0,4 @{4 * R / a} 270..360 blue
              circle 2.828,2 @{4 * r / a} orange fill
              dim 0,0 5.657,0 "√2 a" below
              dim 5.657,0 5.657,4 "a" right
        number:
          answer: W / a^3
          decimals: 3
          slips:
            - value: W / (2 * R)^3
              why: That makes the corner ions touch along the edge, but the central ion holds them apart.
            - value: W / (sqrt(2) * (R + r))^3
              why: That lays the touching ions on a face diagonal. The center of the cube is on the body diagonal.
        verify: 'h = cbrt(4 / 3 * pi * (R^3 + r^3) / answer) / 2; near(norm([h, h, h]), R + r)'
        steps:
          - title: Find the edge from the line of contact
            text: |
              The body diagonal, $\sqrt3\,a$, spans two radii of each kind.
              $$a = \frac{2(@{R} + @{r})}{\sqrt3} \approx @{sig(a, 4)}\ \text{nm}$$
          - title: Add the volumes that the cell owns
            text: |
              The eight corners make one whole ion, and the center makes another. In nm³,
              $$\tfrac43\pi(@{R}^3 + @{r}^3) \approx @{sig(W, 4)}$$
          - title: Compare with the whole cube
            text: |
              The packing factor is the filled share of $a^3$.
              $$\frac{@{sig(W, 4)}}{@{sig(a, 4)}^3} \approx @{fix(W / a^3, 3)}$$
        takeaway: For any packing factor, find the line along which the spheres touch and the number that one cell owns.
      - id: neighbors-from-density
        title: Nearest neighbors from a density
        skill: 4
        kind: chain
        variants:
          - {rho: 10.2, a: 0.315, M: 95.95, key: bcc}
          - {rho: 12.0, a: 0.389, M: 106.4, key: fcc}
          - {rho: 9.2, a: 0.335, M: 209, key: sc}
        let:
          V: (a * 1e-7)^3
          n: round(rho * V * 6.022e23 / M)
        prompt: |
          A metal has a cubic cell with an edge of @{a} nm, a density of @{rho} g/cm³ and a molar mass of @{M} g/mol. How many nearest neighbors does each atom have? Use $N_A = 6.022 \times 10^{23}$ per mole.
        choice:
          pick: key
          options:
            - id: four
              text: '4'
              why: Four is the number of atoms in an FCC cell. It is not the number of neighbors in SC, BCC or FCC.
            - id: sc
              text: '6'
              why: Six neighbors means simple cubic, whose one atom per cell would give too low a density.
            - id: bcc
              text: '8'
              why: Eight neighbors means BCC, which needs the mass of exactly two atoms in each cell.
            - id: fcc
              text: '12'
              why: Twelve neighbors means FCC, whose four atoms per cell would give too high a density.
        verify: 'k = answer == "sc" ? 1 : answer == "bcc" ? 2 : answer == "fcc" ? 4 : 8; near(k * M / (602.2 * a^3), rho, 0.02)'
        steps:
          - title: Find the mass of one cell
            text: |
              The edge is $@{sci(a * 1e-7, 3)}$ cm, so the volume is $@{sci(V, 3)}$ cm³. At @{rho} g/cm³, that holds $@{sci(rho * V, 3)}$ g.
          - title: Count the atoms in that mass
            text: |
              One atom has the mass $M/N_A$, which is $@{sci(M / 6.022e23, 3)}$ g.
              $$n = \frac{@{sci(rho * V, 3)}}{@{sci(M / 6.022e23, 3)}} \approx @{n}$$
          - title: Name the structure and count its contacts
            text: |
              @{n == 1 ? "One atom per cell is simple cubic. Each atom touches 6 others, two along each axis." : n == 2 ? "Two atoms per cell is BCC. The central atom touches the 8 at the corners." : "Four atoms per cell is FCC. Each atom touches 12 others, four in each of three perpendicular planes."}
        takeaway: Density and cell size together count the atoms in a cell, and that count identifies a cubic metal's structure.
      - id: volume-change-of-a-transformation
        title: The volume change when atoms repack
        skill: 3
        kind: chain
        variants:
          - {p: 2.5}
          - {p: 2.0}
          - {p: 1.6}
        let:
          g: 1 + p / 100
          B: (4 / sqrt(3))^3 / 2
          F: (4 / sqrt(2))^3 / 4
        prompt: |
          On heating, a metal changes from BCC to FCC. At the change, its hard-sphere atomic radius grows by @{p}%. By what percentage does its volume change? Give a contraction as negative.
        number:
          answer: 100 * (F * g^3 / B - 1)
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * (2 * F * g^3 / B - 1)
              why: That compares one cell with one cell. An FCC cell holds twice as many atoms as a BCC cell.
            - value: 100 * (F / B - 1)
              why: That keeps the radius fixed, but its growth offsets much of the tighter packing.
            - value: 100 * (F * g / B - 1)
              why: That applies the growth in radius once. Volume goes with its cube.
        verify: near((1 + answer / 100) * pi / sqrt(18), (1 + p / 100)^3 * pi * sqrt(3) / 8)
        steps:
          - title: Find the volume per atom before the change
            text: |
              Atoms are conserved, but cells are not. A BCC cell is shared by two atoms.
              $$\frac{(4R/\sqrt3)^3}{2} \approx @{fix(B, 3)}R^3$$
          - title: Find the volume per atom afterward
            text: |
              An FCC cell is shared by four atoms, each of radius $@{g}R$.
              $$\frac{(4 \times @{g}R/\sqrt2)^3}{4} \approx @{fix(F * g^3, 3)}R^3$$
          - title: Compare with the original volume
            text: |
              The unknown radius cancels.
              $$\frac{@{fix(F * g^3, 3)}}{@{fix(B, 3)}} - 1 \approx @{fix(F * g^3 / B - 1, 3)}$$
              The metal contracts by @{fix(100 - 100 * F * g^3 / B, 1)}%, although it is being heated.
        takeaway: Compare two structures by their volume per atom, never by their volume per cell.
  - id: planes-and-diffraction
    title: Planes and Diffraction
    cards:
      - title: Naming directions and planes
        text: |
          Measure everything in cell edges. For a **direction** $[uvw]$, subtract the tail from the head and scale to the smallest integers. A bar marks a negative, so the step $(\tfrac12, 0, -1)$ is $[1\,0\,\bar{2}]$.

          For a **plane** $(hkl)$, find where it cuts the three axes, take **reciprocals**, and clear the fractions. A plane parallel to an axis cuts it at infinity, which gives 0. The intercepts $\tfrac12$, 1 and 1 give the **Miller indices** $(2\,1\,1)$.
      - title: Bragg's law
        text: |
          X-rays of wavelength $\lambda$ reflect strongly from planes a distance $d$ apart when
          $$n\lambda = 2d\sin\theta$$
          Here $n$ is the order, normally 1. The angle $\theta$ is measured from the planes, but instruments report the beam's whole deflection, $2\theta$.

          In a cubic crystal with the cell edge $a$,
          $$d = \frac{a}{\sqrt{h^2 + k^2 + l^2}}$$
          Some reflections cancel. **BCC** gives peaks only when $h + k + l$ is even. **FCC** gives them only when the indices are all odd or all even.
    problems:
      - id: direction-in-a-cube
        title: Indices for an arrow in a cell
        skill: 5
        variants:
          - {n: 2}
          - {n: 3}
          - {n: 4}
        prompt: |
          The arrow starts at a corner of the cubic cell and ends $\frac{1}{@{n}}$ of the way up a vertical edge. What are its direction indices?
        figures:
          - alt: In a unit cube, an arrow runs from the corner at x = 1, y = 0, z = 0 to the point x = 0, y = 1, z = 1/@{n}.
            diagram: |
              rect -1.6,-1.4 2.4,2.6 gray
              line -1.6,2.6 0,4 4,4 4,0 2.4,-1.4 gray
              line 2.4,2.6 4,4 gray
              arrow 0,0 -2.56,-2.24 "x" white thin tip
              arrow 0,0 5.3,0 "y" white thin tip
              arrow 0,0 0,5 "z" white thin tip
              arrow -1.6,-1.4 4,@{4 / n} orange thick
              point -1.6,-1.4 orange
        choice:
          right:
            value: '[-n, n, 1]'
            text: $[\bar{@{n}}\,@{n}\,1]$
          wrong:
            - value: '[0, n, 1]'
              text: $[0\,@{n}\,1]$
              why: That uses the head's position alone, but the arrow does not start at the origin.
            - value: '[-1, 1, n]'
              text: $[\bar{1}\,1\,@{n}]$
              why: That takes reciprocals, which is done only for planes.
            - value: '[n, -n, -1]'
              text: $[@{n}\,\bar{@{n}}\,\bar{1}]$
              why: That subtracts the head from the tail, which reverses the arrow.
        verify: 'norm([1, 0, 0] + answer / n - [0, 1, 1 / n]) < 1e-9'
        steps:
          - title: Give coordinates to both ends
            text: |
              The tail is on the $x$-axis at $(1, 0, 0)$. The head is above the $y$-axis at $(0, 1, \frac{1}{@{n}})$.
          - title: Subtract the tail from the head
            text: |
              A direction depends only on the step taken, which is $(-1, 1, \frac{1}{@{n}})$.
          - title: Clear the fraction
            text: |
              Multiplying all three by @{n} keeps the direction. With a bar for the negative, it is $[\bar{@{n}}\,@{n}\,1]$.
        takeaway: Direction indices are head minus tail, scaled to integers, with no reciprocals.
      - id: plane-in-a-cube
        title: Indices for a shaded plane
        skill: 5
        variants:
          - {p: 2, q: 3}
          - {p: 1, q: 2}
          - {p: 3, q: 4}
        prompt: |
          The shaded plane is vertical. It contains one edge of the cubic cell and cuts the $y$-axis at $@{frac(p, q)}$ of the cell edge. What are its Miller indices?
        figures:
          - alt: In a unit cube, a shaded plane parallel to the z-axis cuts the x-axis at 1 and the y-axis at @{p}/@{q}.
            diagram: |
              rect -1.9,-1.3 2.1,2.7 gray
              line -1.9,2.7 0,4 4,4 4,0 2.1,-1.3 gray
              line 2.1,2.7 4,4 gray
              arrow 0,0 -2.85,-1.95 "x" white thin tip
              arrow 0,0 5.3,0 "y" white thin tip
              arrow 0,0 0,5 "z" white thin tip
              polygon -1.9,-1.3 @{4 * p / q},0 @{4 * p / q},4 -1.9,2.7 blue fill
              point @{4 * p / q},0 "@{p}/@{q}" above-right
        choice:
          show: $(@{it[1]}\,@{it[2]}\,@{it[3]})$
          right: {value: '[p, q, 0]'}
          wrong:
            - value: '[q, p, 0]'
              why: That scales the two intercepts to integers without taking their reciprocals.
            - value: '[p, q, p]'
              why: That takes the top of the cell as an intercept. The plane never meets the $z$-axis.
            - value: '[0, 0, 1]'
              why: That names the axis that the plane runs along. A parallel axis gets the index 0.
        verify: 'dot(answer, [-q, p, 0]) == 0 and dot(answer, [0, 0, 1]) == 0'
        steps:
          - title: Find where the plane meets each axis
            text: |
              It cuts $x$ at 1 and $y$ at $@{frac(p, q)}$. It is parallel to $z$, so that intercept is infinite.
          - title: Take the reciprocals
            text: |
              This turns the infinite intercept into a usable number. We get 1, $@{frac(q, p)}$ and 0.
          - title: Write them as the smallest integers
            text: |
              @{p == 1 ? "They are whole numbers already, so the plane is" : "Multiplying all three by the denominator gives"} $(@{p}\,@{q}\,0)$.
        takeaway: A larger Miller index means a closer intercept, and a zero means that the plane is parallel to that axis.
      - id: spacing-from-a-peak
        title: A plane spacing from one peak
        skill: 6
        variants:
          - {T: 44.6}
          - {T: 38.4}
          - {T: 65.0}
        let:
          d: 154.2 / (2 * sind(T / 2))
        prompt: |
          X-rays with a wavelength of 154.2 pm give a first-order diffraction peak at $2\theta = @{T}^\circ$. How far apart are the reflecting planes?
        number:
          answer: d
          significant: 3
          unit: pm
          slips:
            - value: 154.2 / (2 * sind(T))
              why: That puts the whole deflection into Bragg's law, which needs half of it.
            - value: 2 * d
              why: That drops the factor 2. The deeper ray travels extra distance both going in and coming out.
        verify: near(2 * asind(77.1 / answer), T)
        steps:
          - title: Find the angle between the beam and the planes
            text: |
              The beam is turned by $\theta$ on arriving and by $\theta$ again on leaving. So $\theta = @{T / 2}^\circ$.
          - title: Set the extra path equal to one wavelength
            text: |
              Rays from neighboring planes reinforce in first order when $2d\sin\theta = \lambda$.
          - title: Solve for the spacing
            text: |
              It comes out in the wavelength's unit.
              $$d = \frac{154.2}{2\sin(@{T / 2}^\circ)} \approx @{sig(d, 3)}\ \text{pm}$$
        takeaway: Halve the instrument's angle before using Bragg's law.
      - id: radius-from-a-peak
        title: An atomic radius from diffraction
        skill: 6
        kind: chain
        variants:
          - {T: 82.4}
          - {T: 73.2}
          - {T: 69.6}
        let:
          d: 154.2 / (2 * sind(T / 2))
          a: d * sqrt(6)
        prompt: |
          The $(2\,1\,1)$ planes of a BCC metal give a first-order peak at $2\theta = @{T}^\circ$ with X-rays of wavelength 154.2 pm. What is the metal's atomic radius?
        number:
          answer: a * sqrt(3) / 4
          significant: 3
          unit: pm
          slips:
            - value: a * sqrt(2) / 4
              why: That makes the atoms touch along a face diagonal, as in FCC.
            - value: d * sqrt(3) / 4
              why: That uses the spacing of these planes as the cell edge.
            - value: a / 2
              why: That makes the atoms touch along the cell edge, as in simple cubic.
        verify: 'near(2 * asind(154.2 * norm([2, 1, 1]) / (2 * 4 * answer / sqrt(3))), T)'
        steps:
          - title: Turn the angle into a plane spacing
            text: |
              Bragg's law takes half the deflection.
              $$d = \frac{154.2}{2\sin(@{T / 2}^\circ)} \approx @{fix(d, 2)}\ \text{pm}$$
          - title: Scale up to the cell edge
            text: |
              The squared indices total $4 + 1 + 1 = 6$.
              $$a = @{fix(d, 2)}\sqrt6 \approx @{fix(a, 1)}\ \text{pm}$$
          - title: Use the line on which BCC atoms touch
            text: |
              The body diagonal holds four radii.
              $$R = \frac{@{fix(a, 1)}\sqrt3}{4} \approx @{sig(a * sqrt(3) / 4, 3)}\ \text{pm}$$
        takeaway: An angle gives a spacing, the indices give the cell edge, and the structure gives the radius.
      - id: predict-the-third-peak
        title: Predicting a later peak
        skill: 6
        kind: chain
        variants:
          - {T: 43.4}
          - {T: 38.2}
          - {T: 31.4}
        let:
          s: sind(T / 2) * sqrt(8 / 3)
        prompt: |
          The lowest-angle peak in the powder diffraction pattern of an FCC metal is at $2\theta = @{T}^\circ$. FCC crystals reflect only when $h$, $k$ and $l$ are all odd or all even. At what value of $2\theta$ is the **third** peak?
        number:
          answer: 2 * asind(s)
          decimals: 1
          unit: °
          slips:
            - value: T * sqrt(8 / 3)
              why: That scales the angle itself. It is the sine of half the angle that scales.
            - value: 2 * asind(sind(T / 2) * sqrt(4 / 3))
              why: That is the second peak, from $(2\,0\,0)$.
            - value: asind(s)
              why: That is $\theta$. The pattern shows twice that angle.
        run:
          python: |
            from math import sin, asin, radians, degrees
            from itertools import product
            N = sorted({sum(v * v for v in p) for p in product(range(5), repeat=3) if len({v % 2 for v in p}) == 1})[1:]
            a = N[0] ** 0.5 / (2 * sin(radians(@{T} / 2)))
            print(2 * degrees(asin(N[2] ** 0.5 / (2 * a))))
        steps:
          - title: List the allowed planes from the widest spacing down
            text: |
              Zero counts as even. The first three are $(1\,1\,1)$, $(2\,0\,0)$ and $(2\,2\,0)$, whose squared indices total 3, 4 and 8.
          - title: Compare two peaks to cancel the unknowns
            text: |
              The wavelength and cell are the same for both, so $\sin\theta$ is proportional to the root of that total.
              $$\sqrt{\frac83}\sin(@{T / 2}^\circ) \approx @{fix(s, 4)}$$
          - title: Return to the instrument's angle
            text: |
              The inverse sine gives $\theta \approx @{fix(asind(s), 2)}^\circ$. Doubling it puts the peak at @{fix(2 * asind(s), 1)}°.
        takeaway: In a cubic pattern, the squared sines of the Bragg angles are in the ratio of the summed squared indices.
