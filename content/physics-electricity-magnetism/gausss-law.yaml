skills:
  - Find the flux of a uniform field through a tilted surface
  - Link the flux through a closed surface to the charge inside
  - Find the field inside and outside a ball of charge
  - Find the fields of long lines and large sheets
  - Work out the charge on each surface of a hollow conductor
  - Relate the field at a conductor to its surface charge
lessons:
  - id: flux-and-enclosed-charge
    title: Flux and Enclosed Charge
    cards:
      - title: Flux counts the lines that cross
        text: |
          Electric flux measures how much field passes through a surface. For a flat area $A$ in a uniform field,
          $$\Phi = EA\cos\theta$$
          The angle is between the field and the **normal**, the direction at right angles to the surface. A surface edge-on to the field catches nothing.

          With 200 N/C at 60° to the normal of a 0.5 m² sheet,
          $$\Phi = 200(0.5)\cos(60^\circ) = 50$$
          in units of N·m²/C.
        figures:
          - alt: A tilted surface is seen edge-on. Its normal makes an angle theta with a horizontal field.
            diagram: |
              line 2<125 2<305 thick
              arrow 0,0 4,0 "E" blue tip
              arrow 0,0 3<35 "normal" orange tip
              angle 4,0 0,0 3<35 "θ"
              height 130
      - title: Gauss's law
        text: |
          On a **closed** surface, count flux going out as positive and flux coming in as negative. The total depends only on the net charge inside:
          $$\Phi_\text{net} = \frac{q_\text{enc}}{\varepsilon_0}$$
          where $\varepsilon_0 = 8.85\times10^{-12}$ C²/(N·m²).

          The surface's size and shape make no difference. A charge outside changes the field on the surface, but each of its lines that enters also leaves, so it adds no net flux.
      - title: Let symmetry share out the flux
        text: |
          To find the flux through an awkward surface, make it part of a closed one whose other parts are either easy or identical to it.

          A 5.31 nC charge sits at the center of a cube. The total flux, in N·m²/C, is
          $$\frac{5.31\times10^{-9}}{8.85\times10^{-12}} = 600$$
          All six faces look alike from the charge, so each takes 100. No integral is needed, although the field varies across every face.
    problems:
      - id: tilted-panel
        title: Flux through a tilted panel
        skill: 1
        variants:
          - {a: 40, b: 50, E: 600, th: 30}
          - {a: 30, b: 80, E: 450, th: 55}
          - {a: 25, b: 60, E: 900, th: 35}
        let:
          A: a * b / 1e4
        prompt: |
          A flat panel measures @{a} cm by @{b} cm. A uniform field of @{E} N/C makes an angle of @{th}° with the panel's **surface**, shown here edge-on. What is the size of the flux through it?
        figures:
          - alt: A panel seen edge-on is tilted at @{th} degrees to horizontal field lines.
            diagram: |
              arrow -1,0 6,0 blue
              arrow -1,1.4 6,1.4 "E" blue tip
              arrow -1,2.8 6,2.8 blue
              line 0,0 4.4<@{th} thick
              angle 4,0 0,0 4<@{th} "@{th}°"
              height 140
        number:
          answer: E * A * sind(th)
          decimals: 1
          unit: N·m²/C
          slips:
            - value: E * A * cosd(th)
              why: That takes the cosine of the angle to the surface. The formula needs the angle to the normal.
            - value: E * A
              why: That is the flux when the panel faces the field squarely. Tilted, it catches fewer lines.
        verify: near(answer, abs(dot([E, 0, 0], cross(a / 100 * [cosd(th), sind(th), 0], [0, 0, b / 100]))))
        steps:
          - title: Find the angle that the flux formula needs
            text: |
              The normal is at right angles to the surface, so its angle to the field is
              $$90^\circ - @{th}^\circ = @{90 - th}^\circ$$
          - title: Put the area in square meters
            text: |
              Convert each side before multiplying.
              $$A = @{a / 100} \times @{b / 100} = @{A}\ \text{m}^2$$
          - title: Keep the part of the field that crosses
            text: |
              The part along the surface slides past without going through.
              $$\begin{aligned} \Phi &= @{E}(@{A})\cos(@{90 - th}^\circ) \\ &\approx @{fix(E * A * sind(th), 1)}\ \text{N}\cdot\text{m}^2/\text{C} \end{aligned}$$
        takeaway: Measure the angle for flux from the normal, not from the surface.
      - id: rank-closed-surfaces
        title: Ranking four closed surfaces
        skill: 2
        prompt: |
          The figure shows three charges and cross sections of four closed surfaces, P, Q, R and S. Order the surfaces by net outward flux, from most negative to most positive.
        figures:
          - alt: The charges are plus 5, minus 3 and minus 4 nanocoulombs. P holds only the plus 5. Q holds the plus 5 and the minus 3. R holds only the minus 4. S holds all three.
            diagram: |
              ellipse 3.1,0 6.1 3.1 gray
              ellipse 1.4,0 3.4 1.9 green
              circle 0,0 1.25 orange
              circle 6.7,0 1.25 purple
              point 0,0.35 "+5 nC" red below
              point 3.1,0.35 "−3 nC" blue below
              point 6.7,0.35 "−4 nC" blue below
              text 1.4,1 "P" orange
              text 3.7,1.95 "Q" green
              text 5.8,1.55 "R" purple
              text 8.2,2.4 "S"
        order:
          - text: Surface R
            why: It holds only the −4 nC charge, the most negative total of the four.
          - text: Surface S
            why: It is the largest surface, but its three charges add to just −2 nC.
          - text: Surface Q
            why: Its two charges add to +2 nC, so its net flux is outward.
          - text: Surface P
            why: It holds +5 nC with nothing inside to offset it.
        steps:
          - title: Decide what the net flux depends on
            text: |
              By Gauss's law it is $q_\text{enc}/\varepsilon_0$. The sizes of the surfaces and the charges outside each can be ignored.
          - title: Total the charge inside each surface
            text: |
              P holds +5 nC and R holds −4 nC. For the others, add with signs.
              $$q_Q = 5 - 3 = 2\ \text{nC}$$
              $$q_S = 5 - 3 - 4 = -2\ \text{nC}$$
          - title: Rank the signed totals
            text: |
              From lowest to highest they are −4, −2, +2 and +5 nC, which belong to R, S, Q and P.
        takeaway: Net flux follows the signed sum of the enclosed charges, whatever the size of the surface.
      - id: flux-through-dome
        title: Flux through a dome
        skill: 1
        kind: chain
        variants:
          - {R: 2.0, E: 120, th: 25}
          - {R: 1.5, E: 150, th: 35}
          - {R: 3.0, E: 100, th: 20}
        let:
          A: pi * R^2
          F: E * A * cosd(th)
        prompt: |
          An imaginary hemispherical dome of radius @{R} m lies in a uniform field of @{E} N/C. The field is tilted @{th}° from the dome's axis of symmetry. What is the size of the net flux through the **curved** surface?
        choice:
          show: '@{commas(sig(it, 3))} N·m²/C'
          right: {value: F}
          wrong:
            - value: 2 * F
              why: That uses the curved area $2\pi R^2$ with one angle, but the normal changes from place to place on the dome.
            - value: E * A * sind(th)
              why: That uses the sine. The axis is already the normal to the base, so the cosine is needed.
            - value: '0'
              why: The flux is zero for the dome and its base together. The curved part alone is not closed.
        verify: near(answer, integrate(f(u) = integrate(g(w) = E * R^2 * sin(u) * (sind(th) * sin(u) * cos(w) + cosd(th) * cos(u)), 0, 2 * pi), 0, pi / 2), 1e-4)
        steps:
          - title: Close the surface with something simple
            text: |
              Add the flat circular base. A uniform field means that no charge is inside, so whatever flux crosses the base must also cross the dome.
          - title: Find the area of the base
            text: |
              It is a disk with the dome's radius.
              $$A = \pi(@{R})^2 \approx @{sig(A, 4)}\ \text{m}^2$$
          - title: Find the flux through the base
            text: |
              Its normal lies along the axis, @{th}° from the field.
              $$\begin{aligned} \Phi &= @{E}(@{sig(A, 4)})\cos(@{th}^\circ) \\ &\approx @{commas(sig(F, 3))}\ \text{N}\cdot\text{m}^2/\text{C} \end{aligned}$$
        takeaway: Two surfaces with the same rim carry the same flux if no charge lies between them.
      - id: charge-in-air-column
        title: Charge in a block of air
        skill: 2
        kind: chain
        variants:
          - {L: 100, top: 80, bot: 130}
          - {L: 200, top: 140, bot: 110}
          - {L: 150, top: 60, bot: 100}
        let:
          F: (bot - top) * L^2
        prompt: |
          A cube of air has horizontal top and bottom faces and edges @{L} m long. The field in it points straight **down** everywhere. Its size is @{top} N/C on the top face and @{bot} N/C on the bottom face. What net charge, with its sign, does the cube hold? Use $\varepsilon_0 = 8.85\times10^{-12}$ C²/(N·m²).
        number:
          answer: F * 8.85e-6
          decimals: 1
          unit: μC
          slips:
            - value: -F * 8.85e-6
              why: That counts the top as outward. A downward field enters through the top and leaves through the bottom.
            - value: (bot + top) * L^2 * 8.85e-6
              why: That counts both faces as positive, but flux going in is negative.
        verify: near(ode(f(z, y) = answer * 1e-6 / L^3 / 8.85e-12, 0, -bot, L), -top)
        steps:
          - title: Give each face's flux a sign
            text: |
              The field runs along the four sides, so they have no flux. It enters at the top, which is negative, and leaves at the bottom, which is positive.
          - title: Total the flux
            text: |
              The field meets both of those faces squarely.
              $$\begin{aligned} \Phi &= (@{bot} - @{top})(@{L})^2 \\ &= @{sci(F, 2)}\ \text{N}\cdot\text{m}^2/\text{C} \end{aligned}$$
          - title: Convert flux to enclosed charge
            text: |
              More flux @{F > 0 ? "leaves than enters" : "enters than leaves"}, so the charge $\varepsilon_0\Phi$ is @{F > 0 ? "positive" : "negative"}.
              $$\begin{aligned} q &= (8.85\times10^{-12})(@{sci(F, 2)}) \\ &\approx @{sci(F * 8.85e-12, 3)}\ \text{C} \end{aligned}$$
              That is $@{fix(F * 8.85e-6, 1)}$ μC.
        takeaway: Where parallel field lines change in strength along their own direction, there must be charge.
      - id: charge-at-cube-corner
        title: A charge at the corner of a cube
        skill: 2
        kind: chain
        variants:
          - {q: 8.5}
          - {q: 3.4}
          - {q: 5.1}
        let:
          F: q / 8.85e-3
        prompt: |
          A point charge of +@{q} nC sits at one corner of an imaginary cube. What is the flux through the shaded face, which does not touch that corner? Use $\varepsilon_0 = 8.85\times10^{-12}$ C²/(N·m²).
        figures:
          - alt: A charge is at the lower left front corner of a cube. The right-hand face is shaded.
            diagram: |
              polygon 3,0 4.3,1 4.3,4 3,3 fill blue
              rect 0,0 3,3
              line 0,3 1.3,4 4.3,4
              line 0,0 1.3,1 4.3,1 dashed thin gray
              line 1.3,1 1.3,4 dashed thin gray
              point 0,0 "+q" red left
              height 140
        choice:
          show: '@{fix(it, 0)} N·m²/C'
          right: {value: F / 24}
          wrong:
            - value: F / 6
              why: One sixth is for a charge at the cube's center. From a corner, most of the flux misses the cube.
            - value: F / 8
              why: That is the flux through the whole cube, which three faces share.
            - value: F / 48
              why: That shares the cube's flux among six faces, but the field only grazes the three that meet at the charge.
        verify: near(answer, integrate(f(u) = integrate(g(w) = q * 1e-9 / (4 * pi * 8.85e-12) / (1 + u^2 + w^2)^1.5, 0, 1), 0, 1), 1e-4)
        steps:
          - title: Build a symmetric surface around the charge
            text: |
              Eight such cubes meeting at that corner would surround the charge. Each receives one eighth of the total flux, which in N·m²/C is
              $$\frac{@{q}\times10^{-9}}{8.85\times10^{-12}} \approx @{fix(F, 0)}$$
          - title: Find which faces the field crosses
            text: |
              The charge lies in the plane of the three faces that touch it, so its field runs along them. The three far faces look alike from the charge and share the cube's flux equally.
          - title: Take one face's share
            text: |
              It is a third of an eighth.
              $$\Phi = \frac{@{fix(F, 0)}}{8 \times 3} \approx @{fix(F / 24, 0)}\ \text{N}\cdot\text{m}^2/\text{C}$$
        takeaway: When a charge is off center, extend the surface until it is symmetric, and then share out the flux.
  - id: spheres-lines-sheets
    title: Spheres, Lines and Sheets
    cards:
      - title: Match the surface to the symmetry
        text: |
          Choose a closed surface on which the field is either constant and perpendicular, or runs along it. Gauss's law then reads $EA = q_\text{enc}/\varepsilon_0$.

          For a spherically symmetric charge, use a sphere of radius $r$. With $k = 1/(4\pi\varepsilon_0)$,
          $$E = \frac{kq_\text{enc}}{r^2}$$
          Only the charge within $r$ counts. If the density $\rho$ varies with radius, add it up in thin shells:
          $$q_\text{enc} = \int_0^r \rho\,4\pi s^2\,ds$$
        figures:
          - alt: A dashed Gaussian sphere of radius r lies inside a charged ball of radius R.
            diagram: |
              circle 0,0 3 fill blue
              circle 0,0 1.7 dashed orange
              arrow 0,0 1.7<120 "r" orange mid
              arrow 0,0 3<-20 "R" tip
              height 130
      - title: Lines and sheets
        text: |
          Around a long line with charge $\lambda$ per meter, the flux leaves through the side of a cylinder, of area $2\pi rL$:
          $$E = \frac{\lambda}{2\pi\varepsilon_0r} = \frac{2k\lambda}{r}$$
          From a large sheet with charge $\sigma$ per square meter, it leaves through both ends of a box, and the lines never spread:
          $$E = \frac{\sigma}{2\varepsilon_0}$$
          Both fields point away from positive charge. With several sources, add the separate fields as vectors.
      - title: Inside a uniform ball
        text: |
          A ball of radius 0.2 m holds 16 nC spread evenly through its volume. A sphere of half that radius has one eighth of the volume, so it encloses 2 nC. With charge in nC, $k$ becomes 8.99, and
          $$E = \frac{8.99(2)}{0.1^2} \approx 1800\ \text{N/C}$$
          That is half of the field at the surface. The enclosed charge grows as $r^3$ and the area as $r^2$, so inside the ball $E$ is proportional to $r$.
    problems:
      - id: doubling-the-distance
        title: Four sources at twice the distance
        skill: 4
        variants:
          - {E: 400}
          - {E: 120}
        prompt: |
          Each source below is uniformly charged and gives @{E} N/C at some distance from its center, axis or plane. Match it to the field at twice that distance.
        match:
          - left: A ball, with both points outside it
            right: '@{E / 4} N/C'
            why: The same flux spreads over a sphere with four times the area.
          - left: A ball, with both points inside it
            right: '@{2 * E} N/C'
            why: The enclosed charge grows eightfold while the area only quadruples.
          - left: A very long, thin line
            right: '@{E / 2} N/C'
            why: The same flux spreads over a cylinder with twice the area.
          - left: A very large, flat sheet
            right: '@{E} N/C'
            why: Its field lines stay parallel, so they never thin out.
        steps:
          - title: Write the field as charge over area
            text: |
              On a surface that fits the symmetry, $E = q_\text{enc}/(\varepsilon_0A)$. Ask how each of the two changes when the distance doubles.
          - title: Take the cases where the enclosed charge is fixed
            text: |
              A sphere's area grows by 4, giving @{E / 4} N/C. A cylinder's side grows by 2, giving @{E / 2} N/C. The ends of a box across a sheet do not grow at all.
          - title: Take the case where more charge is enclosed
            text: |
              Inside the ball, the charge follows the volume.
              $$@{E} \times \frac{2^3}{2^2} = @{2 * E}\ \text{N/C}$$
        takeaway: A field weakens with distance only as fast as its flux has room to spread.
      - id: wire-charge-from-field
        title: Charge on a precipitator wire
        skill: 4
        variants:
          - {L: 4.0, r: 3.0, E: 90}
          - {L: 6.0, r: 5.0, E: 40}
          - {L: 2.5, r: 2.0, E: 150}
        let:
          A: 2 * pi * r / 100 * L
          Q: 8.85e-12 * E * 1000 * A * 1e9
        prompt: |
          A straight, evenly charged wire in a smoke filter is @{L} m long. At @{r} cm from its axis, far from its ends, the field is @{E} kN/C, directed away from the wire. What is the wire's total charge? Use $\varepsilon_0 = 8.85\times10^{-12}$ C²/(N·m²).
        number:
          answer: Q
          decimals: 0
          unit: nC
          slips:
            - value: Q / L
              why: That is the charge on one meter. The wire is @{L} m long.
            - value: Q * 2 * r / 100 / L
              why: That treats the wire as a point charge, with its flux spread over a sphere.
            - value: 2 * Q
              why: That uses $E = k\lambda/r$. The field of a line is $2k\lambda/r$.
        verify: near(E * 1000, 2 * answer * 1e-9 / L / (4 * pi * 8.85e-12) / (r / 100) * integrate(f(u) = (1 + u^2)^(-1.5), 0, Infinity), 1e-4)
        steps:
          - title: Wrap part of the wire in a surface that fits it
            text: |
              Take a cylinder of radius @{r} cm and length 1 m around the middle. The field is radial, so it crosses only the curved side.
              $$A = 2\pi(@{r / 100})(1) \approx @{sig(A / L, 4)}\ \text{m}^2$$
          - title: Find the charge in that meter
            text: |
              The flux is $@{E * 1000} \times @{sig(A / L, 4)} \approx @{sig(E * 1000 * A / L, 4)}$ N·m²/C, and the enclosed charge is $\varepsilon_0$ times that.
              $$\begin{aligned} q &= (8.85\times10^{-12})(@{sig(E * 1000 * A / L, 4)}) \\ &\approx @{sci(Q / L * 1e-9, 4)}\ \text{C} \end{aligned}$$
          - title: Scale up to the whole wire
            text: |
              Every meter holds the same @{sig(Q / L, 4)} nC.
              $$Q = @{sig(Q / L, 4)} \times @{L} \approx @{fix(Q, 0)}\ \text{nC}$$
        takeaway: Close to a long wire, the field reveals its charge per unit length.
      - id: inside-uniform-ball
        title: Field within a charged ball
        skill: 3
        kind: chain
        variants:
          - {Q: 25, R: 0.50, r: 0.20}
          - {Q: 32, R: 0.40, r: 0.30}
          - {Q: 54, R: 0.60, r: 0.20}
        let:
          q: Q * (r / R)^3
        prompt: |
          An insulating ball of radius @{R} m has @{Q} nC spread evenly through its volume. What is the size of the field @{r} m from its center? Ignore polarization of the material, and use $k = 8.99\times10^9$ N·m²/C².
        choice:
          show: '@{commas(sig(it, 3))} N/C'
          right: {value: 8.99 * q / r^2}
          wrong:
            - value: 8.99 * Q / r^2
              why: That uses the whole charge. The layers farther out than @{r} m make no field there.
            - value: 8.99 * Q / R^2
              why: That scales the enclosed charge by the square of the radius, but volume goes with the cube.
            - value: '0'
              why: The field is zero inside a conductor or an evenly charged spherical shell. Here charge fills the interior.
        verify: near(answer * r^2 / 8.99, integrate(f(s) = Q / (4 / 3 * pi * R^3) * 4 * pi * s^2, 0, r))
        steps:
          - title: Draw a Gaussian sphere through the point
            text: |
              By symmetry the field is radial and has one size all over a sphere of radius @{r} m. Only the charge inside that sphere contributes to its flux.
          - title: Find the charge that it encloses
            text: |
              The density is uniform, so its share of the charge is its share of the volume.
              $$q = @{Q}\left(\frac{@{r}}{@{R}}\right)^3 = @{q}\ \text{nC}$$
          - title: Treat that charge as if it sat at the center
            text: |
              The $10^{-9}$ of nC cancels the $10^9$ in $k$.
              $$E = \frac{8.99(@{q})}{@{r}^2} \approx @{commas(sig(8.99 * q / r^2, 3))}\ \text{N/C}$$
        takeaway: Inside a symmetric ball of charge, only the part nearer the center than you are makes a field.
      - id: two-unequal-sheets
        title: A sheet's charge from two field readings
        skill: 4
        kind: chain
        variants:
          - {M: 700, R: 300}
          - {M: 900, R: 100}
          - {M: 1000, R: 400}
        let:
          B: (R - M) / 2
        prompt: |
          Two large parallel sheets, A and B, each carry a uniform charge, and no other charge is near. The field points right both between them and beyond B, with the sizes shown. What is the charge density on **B**, with its sign? Use $\varepsilon_0 = 8.85\times10^{-12}$ C²/(N·m²).
        figures:
          - alt: Sheet A is left of sheet B. Between them the field is @{M} N/C to the right. To the right of B it is @{R} N/C to the right.
            diagram: |
              line 0,-1.6 0,1.6 thick
              line 4.5,-1.6 4.5,1.6 thick
              text 0,1.6 "A" above
              text 4.5,1.6 "B" above
              arrow 0.6,0 3.9,0 "@{M} N/C" blue mid above
              arrow 5.6,0 6.9,0 "@{R} N/C" blue mid above
              height 140
        number:
          answer: 2 * 8.85e-3 * B
          decimals: 2
          unit: nC/m²
          slips:
            - value: -2 * 8.85e-3 * B
              why: The sign is wrong. More field arrives at B than leaves it, so lines end there.
            - value: 2 * 8.85e-3 * R
              why: That credits B with the whole field beyond it. Sheet A's field reaches there too.
            - value: 4 * 8.85e-3 * B
              why: That takes the whole change across B as B's own field. Its field reverses across it, so the change is twice as large.
        verify: own = answer * 1e-9 / (2 * 8.85e-12); near(M + own, R - own)
        steps:
          - title: Write each reading as a sum of two fields
            text: |
              Let $E_A$ and $E_B$ be $\sigma/(2\varepsilon_0)$ for each sheet, with right as positive. Both points are right of A, but they lie on opposite sides of B.
              $$\begin{aligned} E_A - E_B &= @{M} \\ E_A + E_B &= @{R} \end{aligned}$$
          - title: Eliminate the other sheet
            text: |
              A sheet's field does not fade with distance, so subtracting removes $E_A$.
              $$E_B = \frac{@{R} - @{M}}{2} = @{B}\ \text{N/C}$$
          - title: Convert that field to a charge density
            text: |
              The minus sign means that B's field points toward B.
              $$\begin{aligned} \sigma &= 2(8.85\times10^{-12})(@{B}) \\ &= @{sci(2 * 8.85e-12 * B, 3)}\ \text{C/m}^2 \end{aligned}$$
              That is $@{fix(2 * 8.85e-3 * B, 2)}$ nC/m².
        takeaway: The jump in the field across a sheet gives that sheet's charge, whatever other sources are present.
      - id: graded-ball
        title: A cloud that is denser toward its edge
        skill: 3
        kind: chain
        variants:
          - {n: 1, law: the distance, R: 10, r: 6, E: 500}
          - {n: 2, law: the square of the distance, R: 8, r: 4, E: 960}
          - {n: 1, law: the distance, R: 12, r: 9, E: 800}
        let:
          u: r / R
        prompt: |
          In a spherical cloud of charge of radius @{R} cm, the charge density is proportional to @{law} from the center. The field at the cloud's surface is @{E} N/C. What is the field @{r} cm from the center?
        number:
          answer: E * u^(n + 1)
          decimals: 0
          unit: N/C
          slips:
            - value: E * u
              why: That is the rule for a uniform ball. Here less of the charge lies near the center.
            - value: E * u^(n + 3)
              why: That scales by the enclosed charge alone. The flux is also spread over a smaller sphere.
            - value: E / u^2
              why: That keeps all the charge enclosed, which is so only outside the cloud.
        verify: Q(z) = integrate(f(s) = s^n * 4 * pi * s^2, 0, z); near(answer * r^2 / Q(r), E * R^2 / Q(R))
        steps:
          - title: Add up the charge in thin shells
            text: |
              A shell of radius $s$ has volume $4\pi s^2\,ds$. Multiplying by the density raises the power of $s$ to @{n + 2}.
              $$q_\text{enc} \propto \int_0^r s^@{n + 2}\,ds = \frac{r^@{n + 3}}{@{n + 3}}$$
          - title: Spread its flux over the Gaussian sphere
            text: |
              The sphere's area goes with $r^2$.
              $$E \propto \frac{r^@{n + 3}}{r^2} = r^@{n + 1}$$
          - title: Scale from the surface inward
            text: |
              This rule holds out to the surface, so the unknown constants cancel in a ratio.
              $$E = @{E}\left(\frac{@{r}}{@{R}}\right)^@{n + 1} = @{E * u^(n + 1)}\ \text{N/C}$$
        takeaway: When the density varies with radius, integrate over shells to get the enclosed charge.
  - id: conductors
    title: Charge on Conductors
    cards:
      - title: No field inside the metal
        text: |
          A conductor's free electrons move until the field **within the metal** is zero. A Gaussian surface that lies wholly in the metal therefore has no flux, and encloses no net charge.

          So any excess charge sits on the surfaces. If a cavity holds a charge $q$, the cavity's wall must carry $-q$. The rest of the conductor's charge goes to the outer surface, where it spreads out in a way that does not depend on where $q$ is in the cavity.
      - title: Keeping the books on a shell
        text: |
          A metal shell has a net charge of +5 nC, and +2 nC hangs in its cavity. The inner surface must carry −2 nC. The two surfaces together still hold +5 nC, so the outer one has
          $$5 - (-2) = 7\ \text{nC}$$
          From outside, only that 7 nC is seen. With nested shells, repeat the argument from the center outward.
        figures:
          - alt: A thick shell has plus 2 nanocoulombs at its center. A dashed Gaussian surface runs within the metal.
            diagram: |
              circle 0,0 3 thick
              circle 0,0 1.9 thick
              circle 0,0 2.45 dashed orange
              point 0,0.3 "+2 nC" red below
              line 2.75<20 4<20 thin gray
              text 4<20 "Metal" right
              height 140
      - title: The field at the surface
        text: |
          Just outside a conductor, the field is perpendicular to the surface. Take a tiny box that straddles it. No flux crosses the end that is inside the metal, so all of it leaves through the outer end:
          $$E = \frac{\sigma}{\varepsilon_0}$$
          This is twice the field of a lone sheet with the same $\sigma$, whose flux goes both ways. The field points out of the metal where $\sigma$ is positive, and into it where $\sigma$ is negative.
    problems:
      - id: cavity-wall-argument
        title: Why a cavity wall is charged
        skill: 5
        prompt: |
          A charge $+q$ hangs in the cavity of an isolated, neutral metal shell. Surface G is a closed surface that lies within the metal and surrounds the cavity. Order the argument so that each statement follows from the one before.
        order:
          - text: The field in the metal is zero
            why: This is the starting fact, since any field there would keep the free electrons moving.
          - text: No flux crosses G
            why: G lies wholly in the metal, where there is no field to make a flux.
          - text: G encloses no net charge
            why: Gauss's law turns zero flux into zero enclosed charge.
          - text: The cavity wall carries $-q$
            why: G surrounds the hanging charge and the wall, and their total has to be zero.
          - text: The outer surface carries $+q$
            why: The shell is neutral overall, so its outside must make up for the charge on the wall.
        steps:
          - title: Begin with what equilibrium requires
            text: |
              The electrons in the metal have stopped moving, so no field acts on them. That holds at every point of G.
          - title: Run Gauss's law from field to charge
            text: |
              No field means no flux, and so no net charge inside G.
              $$q + q_\text{wall} = 0$$
          - title: Bring in the shell's total
            text: |
              The shell has gained no charge. With $-q$ drawn to the wall, $+q$ is left on the outside.
        takeaway: For conductors, use Gauss's law backward, from a known zero field to an unknown charge.
      - id: ground-under-cloud
        title: Charge on the ground under a storm
        skill: 6
        variants:
          - {E: 8.0, dir: up, sg: 1}
          - {E: 3.0, dir: down, sg: -1}
          - {E: 5.2, dir: up, sg: 1}
        let:
          s: 8.85 * E
        prompt: |
          Under a thundercloud, the field just above flat, wet ground is @{E} kN/C and points straight @{dir}. Treating the ground as a conductor, what is its surface charge density? Use $\varepsilon_0 = 8.85\times10^{-12}$ C²/(N·m²).
        choice:
          show: '$@{signed(round(it))}$ nC/m²'
          right: {value: sg * s}
          wrong:
            - value: -sg * s
              why: The sign is reversed. Field lines start on positive charge and end on negative charge.
            - value: 2 * sg * s
              why: That uses the lone-sheet formula, in which flux leaves on both sides. None passes into a conductor's interior.
            - value: -2 * sg * s
              why: That uses the lone-sheet formula, and also has the field pointing toward positive charge.
        verify: own = answer * 1e-9 / (2 * 8.85e-12); rest = sg * E * 1000 - own; near(rest, own)
        steps:
          - title: Get the sign from the field's direction
            text: |
              The lines @{sg > 0 ? "start on the ground, so its charge is positive" : "end on the ground, so its charge is negative"}.
          - title: Enclose a patch of the surface
            text: |
              Take a flat box of area $A$ with its bottom underground, where the field is zero. Flux crosses only the top, so $EA = |\sigma|A/\varepsilon_0$.
          - title: Solve for the density
            text: |
              The area cancels.
              $$\begin{aligned} |\sigma| &= (8.85\times10^{-12})(@{E * 1000}) \\ &\approx @{sci(s * 1e-9, 2)}\ \text{C/m}^2 \end{aligned}$$
              With its sign, that is $@{signed(round(sg * s))}$ nC/m².
        takeaway: The field just outside a conductor gives the local surface charge, with no factor of 2.
      - id: off-center-charge
        title: Moving a charge within its cavity
        skill: 5
        prompt: |
          A positive bead hangs at the center of an isolated, neutral, spherical metal shell. The bead is moved halfway to the wall without touching it. Once the charges have settled, how are they spread over the shell's two surfaces?
        choice:
          right: Unevenly inside, evenly outside
          wrong:
            - text: Unevenly inside, unevenly outside
              why: The inner surface cancels the bead's field everywhere beyond the cavity, so nothing pushes the outer charge to one side.
            - text: Evenly inside, evenly outside
              why: An even inner layer acts like a charge at the center, which could not cancel an off-center bead's field in the metal.
            - text: Evenly inside, unevenly outside
              why: That is backward. The inner surface feels the bead directly, and the outer one is shielded from it.
        steps:
          - title: Ask what must still be true in the metal
            text: |
              The field there is still zero, so the inner surface still carries a total that is equal and opposite to the bead's charge.
          - title: See how the inner charge responds
            text: |
              The bead's field is now stronger on the nearer wall. Negative charge crowds there, until the bead and the wall together make no field beyond the cavity.
          - title: See what the outer charge feels
            text: |
              It feels only its own repulsion. On a sphere that spreads it evenly, so the field outside is just as it was.
        takeaway: From outside a conductor, you can tell how much charge is in its cavity but not where it is.
      - id: nested-shells
        title: Four surfaces of two shells
        skill: 5
        kind: chain
        variants:
          - {q: 3, a: 8, b: 9}
          - {q: 4, a: 6, b: 7}
          - {q: 2, a: 9, b: 4}
        prompt: |
          A +@{q} nC bead is at the center of two thick, concentric metal shells that do not touch. The smaller shell, A, has a net charge of −@{a} nC. The larger, B, has a net charge of +@{b} nC. Match each surface to its charge.
        match:
          - left: Inner surface of A
            right: $@{-q}$ nC
            why: It cancels the bead, so that there is no field in A's metal.
          - left: Outer surface of A
            right: $@{q - a}$ nC
            why: It holds what remains of A's −@{a} nC after the inner surface takes −@{q} nC.
          - left: Inner surface of B
            right: $@{signed(a - q)}$ nC
            why: It cancels the bead and the whole of A together.
          - left: Outer surface of B
            right: $@{signed(q - a + b)}$ nC
            why: It equals the total charge of the bead and both shells.
        steps:
          - title: Put a Gaussian surface in the smaller shell's metal
            text: |
              It must enclose zero, so A's inner surface has −@{q} nC. The rest of A's charge is on its outside.
              $$-@{a} - (-@{q}) = @{q - a}\ \text{nC}$$
          - title: Put another in the larger shell's metal
            text: |
              The bead and A total $@{q} - @{a} = @{q - a}$ nC, so B's inner surface must carry +@{a - q} nC.
          - title: Give the remainder to the outermost surface
            text: |
              B's two surfaces add to its net charge.
              $$@{b} - @{a - q} = @{q - a + b}\ \text{nC}$$
        takeaway: Each inner surface cancels everything within it, and each outer surface takes the rest of its shell's charge.
      - id: hidden-charge-in-shell
        title: Finding a charge hidden in a shell
        skill: 6
        kind: chain
        variants:
          - {a: 0.10, b: 0.30, Q: 4.0, E: 900}
          - {a: 0.15, b: 0.20, Q: 6.0, E: 450}
          - {a: 0.20, b: 0.25, Q: 3.0, E: 1150}
        let:
          s: 8.85e-3 * E
          O: s * 4 * pi * b^2
        prompt: |
          An isolated spherical metal shell has radii of @{a} m and @{b} m and a net charge of +@{Q} nC. Just outside it, the field is @{E} N/C and points **inward**. What charge, with its sign, hangs in the cavity? Use $\varepsilon_0 = 8.85\times10^{-12}$ C²/(N·m²).
        number:
          answer: -O - Q
          decimals: 1
          unit: nC
          slips:
            - value: O - Q
              why: That makes the outer surface positive. An inward field ends on negative charge.
            - value: -O
              why: That is the charge on the outer surface, which equals the hidden charge only if the shell is neutral.
            - value: O + Q
              why: That is the charge on the cavity wall. The hidden charge is its opposite.
        verify: near(8.99 * (answer + Q) / b^2, -E, 0.001)
        steps:
          - title: Read the outer surface's density from the field
            text: |
              The field points into the metal, so $\sigma = -\varepsilon_0E$.
              $$\begin{aligned} \sigma &= -(8.85\times10^{-12})(@{E}) \\ &\approx @{sci(-s * 1e-9, 3)}\ \text{C/m}^2 \end{aligned}$$
          - title: Total the charge on that surface
            text: |
              It is spread evenly over a sphere of the **outer** radius.
              $$@{sig(-s, 3)} \times 4\pi(@{b})^2 \approx @{fix(-O, 1)}\ \text{nC}$$
          - title: Find the charge on the cavity wall
            text: |
              The two surfaces add to the shell's net charge.
              $$@{Q} - (@{fix(-O, 1)}) = @{fix(Q + O, 1)}\ \text{nC}$$
          - title: Infer what the wall is canceling
            text: |
              There is no field in the metal, so the hidden charge is the opposite of the wall's: $@{fix(-O - Q, 1)}$ nC.
        takeaway: A shell's outer surface carries the shell's own charge plus whatever is in its cavity.
