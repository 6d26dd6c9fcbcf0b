skills:
  - Find the change in length of uniform, stepped and tapered bars
  - Find and use the strain energy of an axial member
  - Share an axial load between two bonded materials
  - Use compatibility to solve an indeterminate axial system
  - Find the stress caused by restrained thermal expansion
  - Use a concentration factor to find the peak stress at a hole
lessons:
  - id: stretch-and-energy
    title: Elongation and Strain Energy
    cards:
      - title: A bar is a stiff spring
        text: |
          Combining $\sigma = N/A$ with Hooke's law gives the elongation of a uniform elastic bar.
          $$\delta = \frac{NL}{AE}$$
          Its stiffness is $k = AE/L$. One GPa is one kN/mm², so kilonewtons, millimeters and gigapascals work together. For 20 kN on a steel bar 1000 mm long, with an area of 100 mm²,
          $$\delta = \frac{20(1000)}{100(200)} = 1\ \text{mm}$$
          For several segments, add their changes with signs, using each one's **internal** force. If $N$ or $A$ varies smoothly, integrate.
          $$\delta = \int_0^L \frac{N}{AE}\,dx$$
      - title: Work is stored as strain energy
        text: |
          The force in an elastic bar grows from zero as it stretches, so the stored energy is the triangle under the line.
          $$U = \tfrac12 N\delta = \frac{N^2L}{2AE} = \tfrac12 k\delta^2$$
          A force of 20 kN with a stretch of 1 mm stores 10 J, since one kN·mm is one joule. The energies of segments add.

          If a bar stops a falling weight, equate $U$ to the work that gravity does over the **whole** fall, including the stretch.
        figures:
          - alt: Force rises in a straight line with elongation. The triangle under the line is the strain energy U.
            plot: |
              x 0..5 "Elongation" bare
              y 0..5 "Force" bare
              axes nogrid height=110
              polygon 0,0 4,0 4,4 "U" fill
              guide 4,4 "δ" "N"
    problems:
      - id: rank-four-rods
        title: Ranking rods by their stretch
        skill: 1
        prompt: |
          Four solid round rods carry the same tension and stay elastic. Take $E$ as 210 GPa for steel and 70 GPa for aluminum. Order them by elongation, smallest first.

          | Rod | Metal | Length | Diameter |
          |---|---|---|---|
          | P | Steel | 1 m | 10 mm |
          | Q | Aluminum | 2 m | 20 mm |
          | R | Steel | 2 m | 20 mm |
          | S | Aluminum | 1 m | 20 mm |
        order:
          - text: Rod R
            why: With twice the length of P but four times the area, it stretches half as much as P.
          - text: Rod S
            why: A third of the modulus and four times the area make it stretch three quarters as much as P.
          - text: Rod P
            why: Its small area outweighs its short length and stiff metal, except against Q.
          - text: Rod Q
            why: It is twice as long as S, so it stretches one and a half times as much as P.
        verify: 'u(E, L, d) = integrate(f(z) = 4000 / (pi * d^2 * E), 0, L); u(210, 2, 20) < u(70, 1, 20) and u(70, 1, 20) < u(210, 1, 10) and u(210, 1, 10) < u(70, 2, 20)'
        steps:
          - title: Keep only the quantities that differ
            text: |
              The force is common to all four, and area goes with the diameter squared.
              $$\delta \propto \frac{L}{E d^2}$$
          - title: Measure each rod against one of them
            text: |
              Call the stretch of P one unit. Doubling the length doubles it, aluminum triples it, and doubling the diameter divides it by 4.
              $$\begin{aligned} \delta_Q &= 2 \times 3/4 = 1.5 \\ \delta_R &= 2/4 = 0.5 \\ \delta_S &= 3/4 = 0.75 \end{aligned}$$
          - title: Sort the ratios
            text: |
              R, S, P and Q stretch by 0.5, 0.75, 1 and 1.5 units.
        takeaway: Diameter enters a rod's stiffness squared, so doubling it outweighs a threefold drop in modulus.
      - id: end-of-a-two-metal-bar
        title: How far the end of a stepped bar moves
        skill: 1
        kind: chain
        variants:
          - {F: 70, P: 28, A1: 600, L1: 500, A2: 200, L2: 400}
          - {F: 61, P: 40, A1: 800, L1: 400, A2: 250, L2: 600}
          - {F: 86, P: 30, A1: 1000, L1: 750, A2: 300, L2: 500}
        let:
          u1: (P - F) * L1 / (70 * A1)
          u2: P * L2 / (200 * A2)
        prompt: |
          An aluminum segment $AB$ and a steel segment $BC$ are fixed at $A$ and loaded axially at $B$ and $C$, as shown. Both stay elastic. What is the displacement of $C$, with right as positive?

          | Part | $L$ (mm) | $A$ (mm²) | $E$ (GPa) |
          |---|---|---|---|
          | $AB$ | @{L1} | @{A1} | 70 |
          | $BC$ | @{L2} | @{A2} | 200 |
        figures:
          - alt: A bar runs from a wall at A through B to a free end C on the right. At B, @{F} kN acts to the left. At C, @{P} kN acts to the right.
            diagram: |
              ground 0,-1.4 0,1.4 left
              rect 0,-0.8 4,0.8 fill gray
              rect 4,-0.4 7.5,0.4 fill
              arrow 4,0 2,0 red
              text 2.8,1.3 "@{F} kN" red
              arrow 7.5,0 9.3,0 red
              text 8.6,0.8 "@{P} kN" red
              text 0.4,-1.3 "A"
              text 4,-1.3 "B"
              text 7.5,-1.3 "C"
              height 110
        number:
          answer: u1 + u2
          decimals: 3
          unit: mm
          slips:
            - value: u2 - u1
              why: That adds the sizes of the two changes, but $AB$ is in compression and shortens.
            - value: u2 - F * L1 / (70 * A1)
              why: That loads $AB$ with the force at $B$ alone. The pull at $C$ is carried through $AB$ as well.
        verify: 'k1 = 70 * A1 / L1; k2 = 200 * A2 / L2; u = inv([[k1 + k2, -k2], [-k2, k2]]) * [-F, P]; near(answer, u[2])'
        steps:
          - title: Find the internal force in each segment
            text: |
              Add the loads to the right of a cut, with tension positive. That gives $N_{BC} = @{P}$ kN and
              $$N_{AB} = @{P} - @{F} = @{P - F}\ \text{kN}$$
          - title: Find each change in length
            text: |
              With kN, mm and GPa, $NL/(AE)$ comes out in millimeters.
              $$\delta_{AB} = \frac{@{P - F}(@{L1})}{@{A1}(70)} = @{u1}\ \text{mm}$$
              $$\delta_{BC} = \frac{@{P}(@{L2})}{@{A2}(200)} = @{u2}\ \text{mm}$$
          - title: Add outward from the wall
            text: |
              Point $A$ cannot move, so $C$ moves by the sum.
              $$@{u1} + @{u2} = @{fix(u1 + u2, 3)}\ \text{mm}$$
              The end moves to the @{u1 + u2 > 0 ? "right" : "left, although the load on it points right"}.
        takeaway: A point's displacement is the signed sum of the length changes between it and the support.
      - id: energy-in-a-turned-down-rod
        title: Energy in a rod with a thinner part
        skill: 2
        variants:
          - {U: 12, m: 2, part: half}
          - {U: 8, m: 4, part: a quarter}
          - {U: 9, m: 3, part: a third}
        prompt: |
          A uniform round rod stores @{U} J of strain energy under a certain axial load. The rod is then machined to half of its diameter along @{part} of its length. How much energy does it store under the same load? It stays elastic, and local effects at the step are negligible.
        choice:
          show: '@{sig(it, 3)} J'
          right: {value: U * (1 + 3 / m)}
          wrong:
            - value: U * (1 + 1 / m)
              why: That halves the area of the machined part. Half the diameter leaves a quarter of the area.
            - value: U * (1 - 0.75 / m)
              why: That makes the energy follow the volume, but the thinner part now works at four times the stress.
            - value: U * (1 + 15 / m)
              why: The machined part does store 16 times as much per unit volume, but it has only a quarter of its old volume.
        verify: 'P = 5; EA = P^2 / (2 * U); c = (1 - 1 / m) / EA + (1 / m) / (EA * 0.5^2); near(answer, integrate(f(u) = u / c, 0, P * c))'
        steps:
          - title: Share the original energy along the rod
            text: |
              A uniform rod stores energy evenly. The part to be machined holds @{U / m} J, and the rest holds @{U - U / m} J.
          - title: See how a segment's energy depends on its area
            text: |
              The force is the same in both parts, and $U = N^2L/(2AE)$. A quarter of the area therefore stores four times the energy.
              $$4 \times @{U / m} = @{4 * U / m}\ \text{J}$$
          - title: Add the part that was left alone
            text: |
              Its force and size have not changed, so neither has its energy.
              $$@{4 * U / m} + @{U - U / m} = @{U * (1 + 3 / m)}\ \text{J}$$
        takeaway: Under a given force, the more flexible a member is, the more energy it stores.
      - id: tapered-strap
        title: The stretch of a tapered strap
        skill: 1
        kind: chain
        variants:
          - {a: 30, b: 90, t: 8, L: 1200, P: 36, E: 200}
          - {a: 25, b: 100, t: 6, L: 1500, P: 15, E: 70}
          - {a: 40, b: 100, t: 10, L: 2000, P: 60, E: 200}
        let:
          k: (b - a) / L
          u: P / (E * t * k) * log(b / a)
        prompt: |
          A flat strap is @{L} mm long and @{t} mm thick. Its width grows linearly from @{a} mm at one end to @{b} mm at the other. With $E = @{E}$ GPa, how much does it stretch elastically under an axial pull of @{P} kN?
        figures:
          - alt: A strap widens steadily from @{a} mm at the left to @{b} mm at the right, and is pulled at both ends.
            diagram: |
              polygon 0,-0.35 8,-1 8,1 0,0.35 fill
              arrow 0,0 -1.4,0 "P" red
              arrow 8,0 9.4,0 "P" red
              text 0.2,1 "@{a} mm"
              text 8,1.5 "@{b} mm"
              height 100
        number:
          answer: u
          significant: 3
          unit: mm
          slips:
            - value: 2 * P * L / (E * t * (a + b))
              why: That uses the average width. Strain goes with one over the width, so the narrow end adds more than the wide end saves.
            - value: P * L / (E * t * a)
              why: That uses the narrow end's area along the whole length.
            - value: u / log(10)
              why: That takes a base-10 logarithm. The integral gives a natural logarithm.
        verify: 'near(answer, sumOf(f(j) = P * L / 400 / (E * t * (a + (b - a) * (j - 0.5) / 400)), 1, 400), 0.0001)'
        steps:
          - title: Write the area as a function of position
            text: |
              Measure $x$ from the narrow end. The width gains @{b - a} mm in @{L} mm, a rate of $k = @{k}$.
              $$A(x) = @{t}(@{a} + @{k}x)$$
          - title: Add the stretches of thin slices
            text: |
              Every slice carries the full pull. With thickness $t$ and end widths $b_1$ and $b_2$,
              $$\begin{aligned} \delta &= \frac{P}{Et}\int_0^L \frac{dx}{b_1 + kx} \\ &= \frac{P}{Etk}\ln\frac{b_2}{b_1} \end{aligned}$$
          - title: Evaluate the result
            text: |
              The end widths are in the ratio @{b / a}. In kN, mm and GPa,
              $$\delta = \frac{@{P}\ln(@{b / a})}{@{E}(@{t})(@{k})} \approx @{sig(u, 3)}\ \text{mm}$$
        takeaway: When the area varies, integrate the strain, because an average area underestimates the stretch.
      - id: falling-collar
        title: A collar dropped onto a flange
        skill: 2
        kind: chain
        variants:
          - {W: 200, h: 50, L: 2000, A: 200}
          - {W: 150, h: 80, L: 1500, A: 150}
          - {W: 400, h: 30, L: 2500, A: 250}
        let:
          k: 200000 * A / L
          ds: W / k
          u: ds + sqrt(ds^2 + 2 * h * ds)
          s: 200000 * u / L
        prompt: |
          A collar weighing @{W} N falls from rest through @{h} mm onto a flange at the bottom of a hanging steel rod. The rod is @{L} mm long, with an area of @{A} mm² and $E = 200$ GPa. Assume that it stays elastic, that its mass is negligible and that no energy is lost. What is the peak stress in the rod?
        figures:
          - alt: A rod hangs from a ceiling and ends in a flange. A collar around the rod is @{h} mm above the flange.
            diagram: |
              ground -1.5,6 1.5,6 above
              rect -0.12,0 0.12,6 fill
              rect -1,-0.3 1,0 fill
              rect -0.8,2 0.8,2.7 fill orange
              text -1,2.35 "collar" left orange
              dim 1,0 1,2 "@{h} mm" right
              height 160
        number:
          answer: s
          significant: 3
          unit: MPa
          slips:
            - value: W / A
              why: That is the stress with the collar resting on the flange. Stopping its fall takes a far larger force.
            - value: 2 * W / A
              why: Doubling the static stress is right only for a load released with no drop at all.
            - value: 200000 / L * (ds + sqrt(ds^2 + 4 * h * ds)) / 2
              why: That leaves the half out of the strain energy, as if the rod pulled with its peak force from the start.
        verify: 'u = answer * L / 200000; near(integrate(f(z) = 200000 * A * z / L - W, 0, u), W * h)'
        steps:
          - title: Treat the rod as a spring
            text: |
              Its stiffness is $AE/L$.
              $$k = \frac{@{A}(200000)}{@{L}} = @{k}\ \text{N/mm}$$
          - title: Balance the energy at the lowest point
            text: |
              The collar is at rest again, so all of gravity's work is in the rod. In newtons and millimeters,
              $$\begin{aligned} W(h + \delta) &= \tfrac12 k\delta^2 \\ @{W}(@{h} + \delta) &= @{k / 2}\delta^2 \end{aligned}$$
          - title: Solve for the greatest stretch
            text: |
              Dividing by @{k / 2} leaves a quadratic.
              $$\delta^2 - @{2 * ds}\delta - @{2 * h * ds} = 0$$
              Its positive root is $\delta \approx @{sig(u, 4)}$ mm.
          - title: Convert the stretch to a stress
            text: |
              The rod is uniform, so $\sigma = E\delta/L$.
              $$\frac{200000(@{sig(u, 4)})}{@{L}} \approx @{sig(s, 3)}\ \text{MPa}$$
              At rest, the same collar would cause only @{W / A} MPa.
        takeaway: A stiff member stops a falling weight in a very short distance, so even a small drop multiplies the stress.
  - id: indeterminate-bars
    title: When Statics Is Not Enough
    cards:
      - title: Add a statement about geometry
        text: |
          With more unknown forces than equilibrium equations, a system is **statically indeterminate**. The missing equation is **compatibility**, which says that the deformed parts still fit together.

          - Between rigid walls, the changes in length total zero.
          - If a gap closes, they total the gap.
          - Under a rigid pivoted bar, stretches are proportional to distance from the pivot.

          Write each change in length as $NL/(AE)$, and solve together with equilibrium. Where there is a gap, first check that it really closes.
      - title: Stiffer paths take more load
        text: |
          Members that are forced through the same displacement share a load in proportion to their stiffnesses, $k = AE/L$.
          $$N_1 = P\,\frac{k_1}{k_1 + k_2}$$
          In this uniform bar, the left part is half as long as the right and so twice as stiff. It takes 20 kN of the 30 kN in tension, and the right part takes 10 kN in compression.

          Materials bonded side by side have the same strain, so their forces follow $AE$ and their stresses follow $E$.
        figures:
          - alt: A uniform bar between two walls carries 30 kN to the right, at a point 1 m from the left wall and 2 m from the right wall.
            diagram: |
              ground 0,-1 0,1 left
              ground 9,-1 9,1 right
              rect 0,-0.4 9,0.4 fill
              point 3,0
              arrow 3,0 5,0 red
              text 4,0.9 "30 kN" red
              dim 0,-0.4 3,-0.4 "1 m" below offset=28
              dim 3,-0.4 9,-0.4 "2 m" below offset=28
              height 120
    problems:
      - id: core-and-sleeve
        title: A steel core in an aluminum sleeve
        skill: 3
        prompt: |
          A steel core is bonded inside an aluminum sleeve of the same length, and rigid plates compress them elastically together. The steel has three times the modulus of the aluminum, and the sleeve has three times the area of the core. How does the core compare with the sleeve?
        choice:
          right: Equal force, three times the stress
          wrong:
            - text: Equal stress, a third of the force
              why: Equal stresses would strain the aluminum three times as much as the steel, but the plates shorten both alike.
            - text: Equal strain, three times the force
              why: The strains are equal, but force depends on area as well as modulus, and the core has a third of the area.
            - text: Equal force, a third of the strain
              why: Bonded parts of the same length cannot have different strains. The stiffer one takes more stress instead.
        steps:
          - title: Find what the plates force to be the same
            text: |
              Both parts start with one length and shorten by one amount, so their strains are equal.
          - title: Compare the stresses
            text: |
              With $\sigma = E\varepsilon$ and a common strain, three times the modulus gives the steel three times the stress.
          - title: Compare the forces
            text: |
              The core has three times the stress on a third of the area, so each part carries half of the load.
        takeaway: Side by side, materials share a strain, while end to end they share a force.
      - id: reinforced-pier
        title: Stress in the concrete of a reinforced pier
        skill: 3
        variants:
          - {b: 300, As: 3000, Ec: 25, P: 1200}
          - {b: 250, As: 2400, Ec: 20, P: 700}
          - {b: 400, As: 6000, Ec: 25, P: 2400}
        let:
          n: 200 / Ec
          Ac: b^2 - As
          s: 1000 * P / (Ac + n * As)
        prompt: |
          A short concrete pier is @{b} mm square. It contains symmetric lengthwise steel bars with a total area of @{As} mm², and carries a centered load of @{P} kN through a rigid cap. The moduli are 200 GPa for the steel and @{Ec} GPa for the concrete, and both are linear elastic. What is the magnitude of the stress in the concrete?
        number:
          answer: s
          significant: 3
          unit: MPa
          slips:
            - value: 1000 * P / b^2
              why: That gives the steel and the concrete the same stress. The stiffer steel takes more, and relieves the concrete.
            - value: n * s
              why: That is the stress in the steel bars.
            - value: 1000 * P / (b^2 + n * As)
              why: That counts the whole square as concrete, including the space that the bars occupy.
        verify: 'u = answer / Ec; near(u * Ec * b^2 + u * (200 - Ec) * As, 1000 * P)'
        steps:
          - title: Relate the two stresses through the common strain
            text: |
              The bars shorten with the concrete, so the stresses are in the ratio of the moduli.
              $$\sigma_s = \frac{200}{@{Ec}}\,\sigma_c = @{n}\sigma_c$$
          - title: Find the area of concrete
            text: |
              The bars take up part of the square.
              $$@{b}^2 - @{As} = @{Ac}\ \text{mm}^2$$
          - title: Make the two forces carry the load
            text: |
              Equilibrium gives $P = \sigma_c A_c + @{n}\sigma_c A_s$.
              $$\begin{aligned} \sigma_c &= \frac{@{1000 * P}}{@{Ac} + @{n}(@{As})} \\ &\approx @{sig(s, 3)}\ \text{MPa} \end{aligned}$$
        takeaway: In a bonded member, the stiff material acts like extra area of the soft one, in the ratio of their moduli.
      - id: stepped-bar-between-walls
        title: A stepped bar held at both ends
        skill: 4
        variants:
          - {P: 90, A1: 600, L1: 300, A2: 400, L2: 500}
          - {P: 60, A1: 750, L1: 600, A2: 450, L2: 250}
          - {P: 120, A1: 900, L1: 400, A2: 300, L2: 600}
        let:
          k1: A1 / L1
          k2: A2 / L2
          R: P * k1 / (k1 + k2)
        prompt: |
          A stepped elastic bar of one material is fixed to rigid walls at $A$ and $C$, and starts free of stress. Segment $AB$ has an area of @{A1} mm², and $BC$ has @{A2} mm². An axial load of @{P} kN is applied at $B$. What is the magnitude of the reaction at $A$?
        figures:
          - alt: Segment AB is @{L1} mm long and BC is @{L2} mm long. The load at B points right, toward C.
            diagram: |
              point B @{9 * L1 / (L1 + L2)},0 hidden
              ground 0,-1.2 0,1.2 left
              ground 9,-1.2 9,1.2 right
              rect 0,-0.7 B+0,0.7 fill
              rect B+0,-0.4 9,0.4 fill
              arrow B B+1.6,0 red
              text 0.4,1.15 "A"
              text B+0,1.15 "B"
              text 8.6,1.15 "C"
              dim 0,-0.7 B+0,-0.7 "@{L1} mm" below offset=26
              dim B+0,-0.7 9,-0.7 "@{L2} mm" below offset=26
              height 140
        number:
          answer: R
          significant: 3
          unit: kN
          slips:
            - value: P - R
              why: That is the reaction at $C$. Each wall's share follows the stiffness of its own segment.
            - value: P * L2 / (L1 + L2)
              why: That shares the load by the lengths alone, which works only for a bar of constant area.
            - value: P * A1 / (A1 + A2)
              why: That shares the load by the areas alone, but a shorter segment is also stiffer.
        verify: 'near(integrate(f(z) = answer / A1, 0, L1), integrate(g(z) = (P - answer) / A2, 0, L2))'
        steps:
          - title: Write what equilibrium can tell you
            text: |
              Both walls resist the load, so $R_A + R_C = @{P}$ kN. Segment $AB$ is in tension and $BC$ is in compression.
          - title: Keep the total length fixed
            text: |
              $AB$ must stretch by as much as $BC$ shortens.
              $$\frac{R_A(@{L1})}{@{A1}E} = \frac{R_C(@{L2})}{@{A2}E}$$
              So the reactions are in the ratio of the segments' values of $A/L$, which are @{k1} mm and @{k2} mm.
          - title: Share the load in that ratio
            text: |
              The wall at $A$ takes the part that belongs to $AB$.
              $$R_A = \frac{@{P} \times @{k1}}{@{k1} + @{k2}} \approx @{sig(R, 3)}\ \text{kN}$$
        takeaway: A load between two walls divides in proportion to the axial stiffness on each side of it.
      - id: bar-that-closes-a-gap
        title: A bar with a gap at one end
        skill: 4
        kind: chain
        variants:
          - {P: 60, A: 300, a: 800, b: 400, g: 0.3}
          - {P: 80, A: 500, a: 1000, b: 1000, g: 0.5}
          - {P: 45, A: 250, a: 1200, b: 600, g: 0.4}
        let:
          u: P * a / (200 * A)
          R: (u - g) * 200 * A / (a + b)
        prompt: |
          A uniform steel bar, with an area of @{A} mm² and $E = 200$ GPa, is fixed at $A$. Before loading, its end $C$ is @{g} mm from a rigid wall. An axial load of @{P} kN is then applied at $B$, and the bar stays elastic. With what force does that wall push on $C$?
        figures:
          - alt: AB is @{a} mm long and BC is @{b} mm long. The load at B points toward a wall just beyond the right end C.
            diagram: |
              point B @{8.6 * a / (a + b)},0 hidden
              ground 0,-1 0,1 left
              ground 9,-1 9,1 right
              rect 0,-0.4 8.6,0.4 fill
              point B+0,0
              arrow B B+1.6,0 red
              text 0.4,0.9 "A"
              text B+0,0.9 "B"
              text 8.4,0.9 "C"
              dim 0,-0.4 B+0,-0.4 "@{a} mm" below offset=28
              dim B+0,-0.4 8.6,-0.4 "@{b} mm" below offset=28
              height 130
        choice:
          show: '@{sig(it, 3)} kN'
          right: {value: R}
          wrong:
            - value: P * a / (a + b)
              why: That is the reaction with no gap. Part of the load is used up in reaching the wall.
            - value: R * (a + b) / b
              why: That lets the wall's force shorten only $BC$. It also reduces the tension in $AB$, so it acts over the whole length.
            - value: g * 200 * A / (a + b)
              why: That force would change the bar's length by the gap itself. The wall has to undo only the movement beyond the gap.
        verify: 'k1 = 200 * A / a; k2 = 200 * A / b; v = root(f(z) = k1 * z + k2 * (z - g) - P, 0, 10); near(answer, k2 * (v - g))'
        steps:
          - title: See how far the end would move with no wall
            text: |
              Only $AB$ would stretch, and $BC$ would ride along.
              $$\delta = \frac{@{P}(@{a})}{@{A}(200)} = @{u}\ \text{mm}$$
              That exceeds @{g} mm, so the gap closes.
          - title: Find the movement that the wall prevents
            text: |
              End $C$ really moves by just the gap, so the wall pushes it back by $@{u} - @{g} = @{u - g}$ mm.
          - title: Find the end force that does this
            text: |
              A force at $C$ acts through all @{a + b} mm of the bar, so $R = \delta AE/L$.
              $$R = \frac{(@{u - g})(@{A})(200)}{@{a + b}} \approx @{sig(R, 3)}\ \text{kN}$$
        takeaway: With a gap, set the total elongation equal to the gap, once you know that it closes.
      - id: rigid-bar-on-two-rods
        title: A pivoted bar hung from two rods
        skill: 4
        kind: chain
        variants:
          - {a: 1, b: 2, L: 3, h1: 1, h2: 1.6, P: 21}
          - {a: 1, b: 3, L: 4, h1: 1, h2: 1.5, P: 28}
          - {a: 2, b: 4, L: 5, h1: 1.5, h2: 2, P: 40}
        let:
          r: b / a * h1 / h2
          F1: P * L / (a + r * b)
        prompt: |
          A light rigid bar is pinned at $A$ and hung from two elastic rods of the same material and area. The rod at $B$ is @{h1} m long, and the rod at $C$ is @{h2} m long. Points $B$, $C$ and $D$ are @{a} m, @{b} m and @{L} m from $A$. What tension does a @{P} kN load at $D$ cause in the rod at $C$?
        figures:
          - alt: A horizontal bar is pinned at its left end A. Vertical rods rise from B and C to fixed supports, and the load pulls down at the right end D.
            diagram: |
              point B @{8 * a / L},0 hidden
              point C @{8 * b / L},0 hidden
              beam 0,0 8,0
              pin 0,0 "A"
              line B B+0,@{3.2 * h1 / h2} "@{h1} m" blue left
              line C C+0,3.2 "@{h2} m" blue right
              ground B+-0.7,@{3.2 * h1 / h2} B+0.7,@{3.2 * h1 / h2} above
              ground C+-0.7,3.2 C+0.7,3.2 above
              text B+0,-0.6 "B"
              text C+0,-0.6 "C"
              text 8.5,0 "D"
              arrow 8,0 8,-1.4 "@{P} kN" red
              height 180
        number:
          answer: r * F1
          significant: 3
          unit: kN
          slips:
            - value: P * L / (a + b)
              why: That gives both rods the same force, but they have different strains.
            - value: P * L * b / (a^2 + b^2)
              why: That makes force proportional to distance from the pin. It is the stretch that is proportional, and the rods differ in length.
            - value: F1
              why: That is the tension in the rod at $B$.
        verify: 'q = argmin(f(z) = (z * a)^2 / (2 * h1) + (z * b)^2 / (2 * h2) - P * L * z, 0, 200); near(answer, q * b / h2, 0.0001)'
        steps:
          - title: Relate the stretches of the two rods
            text: |
              The bar stays straight as it turns about $A$.
              $$\frac{\delta_C}{\delta_B} = \frac{@{b}}{@{a}} = @{b / a}$$
          - title: Turn that into a ratio of forces
            text: |
              Each force is $AE\delta/L$, and $AE$ is common to both.
              $$\frac{F_C}{F_B} = @{b / a} \times \frac{@{h1}}{@{h2}} = @{r}$$
          - title: Balance the moments about the pin
            text: |
              Replace $F_C$ by $@{r}F_B$, and multiply each force by its distance from $A$.
              $$F_B(@{a} + @{r} \times @{b}) = @{P} \times @{L}$$
              So $F_B = @{F1}$ kN, and
              $$F_C = @{r} \times @{F1} = @{sig(r * F1, 3)}\ \text{kN}$$
        takeaway: A rigid bar fixes the ratio of the stretches, and each rod's stiffness turns its stretch into a force.
  - id: heat-and-holes
    title: Thermal Stress and Stress Raisers
    cards:
      - title: Only prevented expansion causes stress
        text: |
          A free bar that is warmed by $\Delta T$ grows with no stress at all.
          $$\delta_T = \alpha\,\Delta T\,L$$
          If something resists, let the bar expand freely, and then find the force that brings it back to the length that fits. Between rigid walls, all of the growth is undone.
          $$\sigma = -E\alpha\,\Delta T$$
          With $E = 100$ GPa and $\alpha = 20 \times 10^{-6}$ per °C, a rise of 10 °C causes 20 MPa of compression. Two metals that restrain each other carry equal and opposite forces, and end at one common length.
      - title: Stress crowds around a hole
        text: |
          Beside a hole or a shoulder, the elastic stress peaks well above the average.
          $$\sigma_\text{max} = K\,\frac{P}{A_\text{net}}$$
          The **stress concentration factor** $K$ depends on the proportions. Here it multiplies the average on the smallest section at that feature.

          A strip 50 mm wide and 5 mm thick, with a 10 mm hole, has a net area of 200 mm². Under 8 kN with $K = 2.5$, its peak stress is 100 MPa. Check features that are far apart separately.
        figures:
          - alt: A strip is cut through its hole. The stress arrows on the cut are longest at the edge of the hole and shorten toward the strip's edges.
            diagram: |
              line 4,0.7 4,2 0,2 0,-2 4,-2 4,-0.7
              arc 4,0 0.7 90..270
              arrow 0,0 -1.5,0 "P" red
              arrow 4,0.7 6.4,0.7 "σ_{max}" orange
              arrow 4,1.3 5.3,1.3 orange
              arrow 4,1.9 4.9,1.9 orange
              arrow 4,-0.7 6.4,-0.7 orange
              arrow 4,-1.3 5.3,-1.3 orange
              arrow 4,-1.9 4.9,-1.9 orange
              height 120
    problems:
      - id: welded-rail
        title: Stress in a welded rail
        skill: 5
        variants:
          - {T0: 25, T1: -15}
          - {T0: 20, T1: 55}
          - {T0: 30, T1: -20}
        let:
          dT: T1 - T0
          s: -2.4 * dT
        prompt: |
          A long welded rail is free of stress at @{T0} °C and cannot change its length or buckle. Take $E = 200$ GPa and $\alpha = 12 \times 10^{-6}$ per °C. What is its axial stress at $@{T1}$ °C?
        choice:
          show: '@{abs(it)} MPa in @{it > 0 ? "tension" : "compression"}'
          right: {value: s}
          wrong:
            - value: -s
              why: That gives the stress the sign of the free thermal strain. The restraint acts against that strain.
            - value: -2.4 * T1
              why: That measures the temperature change from 0 °C, but the rail is free of stress at @{T0} °C.
            - value: '0'
              text: No stress at all
              why: The total strain is zero only because an elastic strain cancels the thermal one, and elastic strain needs stress.
        verify: 'near(ode(f(T, q) = -200000 * 12e-6, 0, 0, abs(T1 - T0)) * sign(T1 - T0), answer)'
        steps:
          - title: Find the strain that a free rail would have
            text: |
              The temperature changes by $@{T1} - @{T0} = @{dT}$ °C.
              $$\varepsilon_T = \alpha\,\Delta T = @{12e-6 * dT}$$
          - title: Cancel it with an elastic strain
            text: |
              The length cannot change, so the restraint must @{dT < 0 ? "stretch" : "squeeze"} the rail by the same amount, a strain of $@{-12e-6 * dT}$.
          - title: Find the stress behind that strain
            text: |
              Only the elastic part goes into Hooke's law.
              $$200000(@{-12e-6 * dT}) = @{s}\ \text{MPa}$$
              The rail is in @{s > 0 ? "tension" : "compression"}, whatever its length and area.
        takeaway: A restrained bar is compressed by heating and pulled into tension by cooling.
      - id: peak-stress-at-a-hole
        title: Peak stress beside a drilled hole
        skill: 6
        variants:
          - {w: 80, d: 16, t: 10, P: 32, K: 2.51}
          - {w: 60, d: 24, t: 8, P: 18, K: 2.24}
          - {w: 100, d: 30, t: 5, P: 28, K: 2.35}
        let:
          A: (w - d) * t
          s: 1000 * P / A
        prompt: |
          A strip of width $w = @{w}$ mm and thickness @{t} mm has a central hole of diameter $d = @{d}$ mm. It carries an axial tension of @{P} kN and stays elastic. What is the peak stress? These factors are based on the net section.

          | $d/w$ | $K$ |
          |---|---|
          | 0.1 | 2.72 |
          | 0.2 | 2.51 |
          | 0.3 | 2.35 |
          | 0.4 | 2.24 |
        number:
          answer: K * s
          significant: 3
          unit: MPa
          slips:
            - value: K * 1000 * P / (w * t)
              why: That multiplies the stress on the full width, but these factors go with the section through the hole.
            - value: s
              why: That is the average across the net section. The edge of the hole is stressed more.
        verify: 'near(answer / (2 + (1 - d / w)^3) * (w * t - d * t), 1000 * P, 0.015)'
        steps:
          - title: Find the factor for these proportions
            text: |
              The ratio is $d/w = @{d}/@{w} = @{d / w}$, for which the table gives $K = @{K}$.
          - title: Find the average stress beside the hole
            text: |
              The hole removes @{d} mm of the width.
              $$\frac{@{1000 * P}}{(@{w} - @{d})(@{t})} = @{s}\ \text{MPa}$$
          - title: Scale up to the peak
            text: |
              It occurs at the two points of the hole that are nearest to the strip's edges.
              $$@{K} \times @{s} \approx @{sig(K * s, 3)}\ \text{MPa}$$
        takeaway: Use a concentration factor with the same nominal area that its table or chart was built on.
      - id: heated-across-a-gap
        title: Warming a bar past its clearance
        skill: 5
        kind: chain
        variants:
          - {L: 800, g: 0.5, E: 70, al: 23, s: 56, T0: 20}
          - {L: 1500, g: 0.6, E: 200, al: 12, s: 90, T0: 15}
          - {L: 600, g: 0.3, E: 100, al: 19, s: 80, T0: 25}
        let:
          u: s * L / (1000 * E)
          k: al * L / 1e6
          dT: (g + u) / k
        prompt: |
          At @{T0} °C, a stocky bar @{L} mm long is fixed to one rigid wall and stops @{g} mm short of another. It has $E = @{E}$ GPa and $\alpha = @{al} \times 10^{-6}$ per °C, and it stays elastic. At what temperature does its compressive stress reach @{s} MPa?
        number:
          answer: T0 + dT
          decimals: 1
          unit: °C
          slips:
            - value: T0 + u / k
              why: That ignores the gap. No stress builds up until the bar has grown across it.
            - value: T0 + g / k
              why: At that temperature the bar only just touches the wall, and it is still free of stress.
            - value: dT
              why: That is the rise in temperature, which starts from @{T0} °C.
        verify: 'Tc = root(f(T) = al * 1e-6 * L * (T - T0) - g, 0, 300); near(1000 * E * al * 1e-6 * (answer - Tc), s)'
        steps:
          - title: Find the shortening that goes with the stress
            text: |
              The walls must squeeze the bar by $\sigma L/E$ from its free length.
              $$\frac{@{s}(@{L})}{@{1000 * E}} = @{u}\ \text{mm}$$
          - title: Find the free growth that is needed
            text: |
              It has to cross the gap and then supply that squeeze.
              $$\delta_T = @{g} + @{u} = @{g + u}\ \text{mm}$$
          - title: Convert the growth to a temperature
            text: |
              Each degree adds $\alpha L = @{k}$ mm.
              $$\Delta T = \frac{@{g + u}}{@{k}} \approx @{fix(dT, 1)}$$
              Starting from @{T0} °C, the bar must reach @{fix(T0 + dT, 1)} °C.
        takeaway: Free thermal growth equals the gap that is closed plus the elastic shortening.
      - id: hole-or-shoulder
        title: A link with a hole and a shoulder
        skill: 6
        kind: chain
        variants:
          - {w: 90, d: 27, b: 60, t: 10, Kh: 2.35, Kf: 1.8, s: 150}
          - {w: 100, d: 20, b: 50, t: 8, Kh: 2.51, Kf: 2.1, s: 140}
          - {w: 75, d: 30, b: 40, t: 12, Kh: 2.24, Kf: 1.7, s: 120}
        let:
          Ph: s * (w - d) * t / Kh
          Pf: s * b * t / Kf
        prompt: |
          A flat link @{t} mm thick narrows from a width of @{w} mm to @{b} mm at a filleted shoulder. Far from the shoulder, the wide part has a central hole of diameter @{d} mm. Based on the smallest section at each feature, $K$ is @{Kh} for the hole and @{Kf} for the fillets. What axial pull brings the peak elastic stress to @{s} MPa?
        figures:
          - alt: A flat link has a hole in its wide left part and narrows through rounded shoulders to its right part. It is pulled at both ends.
            diagram: |
              line 5,1.3 5,1.5 0,1.5 0,-1.5 5,-1.5 5,-1.3
              arc 5.4,1.3 0.4 180..270
              arc 5.4,-1.3 0.4 90..180
              line 5.4,0.9 8.5,0.9 8.5,-0.9 5.4,-0.9
              circle 2,0 @{1.5 * d / w}
              arrow 0,0 -1.3,0 "P" red
              arrow 8.5,0 9.8,0 "P" red
              height 100
        number:
          answer: min(Ph, Pf) / 1000
          significant: 3
          unit: kN
          slips:
            - value: max(Ph, Pf) / 1000
              why: That brings the less critical feature to the limit, by which time the other is above it.
            - value: s * min(w - d, b) * t / 1000
              why: That limits the average stress on the smallest section and leaves out the concentration.
        verify: 'near(max(Kh / (w * t - d * t), Kf / (b * t)) * 1000 * answer, s)'
        steps:
          - title: Find the pull that the hole allows
            text: |
              Rearranged, the peak stress gives $P = \sigma_\text{max}A_\text{net}/K$. The net width here is @{w - d} mm.
              $$\frac{@{s}(@{w - d})(@{t})}{@{Kh}} \approx @{sig(Ph, 4)}\ \text{N}$$
          - title: Find the pull that the fillets allow
            text: |
              Their factor goes with the narrow part's width.
              $$\frac{@{s}(@{b})(@{t})}{@{Kf}} \approx @{sig(Pf, 4)}\ \text{N}$$
          - title: Decide which feature governs
            text: |
              The same pull passes through both, so the limit is reached first at the @{Ph < Pf ? "hole" : "fillets"}, at @{sig(min(Ph, Pf) / 1000, 3)} kN.
        takeaway: The critical feature has the largest ratio of concentration factor to net area, not simply the largest factor.
      - id: bolt-in-a-warm-sleeve
        title: A bolt and sleeve warmed together
        skill: 5
        kind: chain
        variants:
          - {Ab: 200, As: 500, dT: 60}
          - {Ab: 150, As: 600, dT: 80}
          - {Ab: 300, As: 400, dT: 70}
        let:
          m: 11e-6 * dT
          F: m / (1 / (200 * Ab) + 1 / (70 * As))
          s: 1000 * F / Ab
        prompt: |
          A steel bolt passes through an aluminum sleeve of the same working length, and its nut is just snug. Both are then warmed by @{dT} °C and stay elastic. Treating the head and nut as rigid, what tensile stress develops in the bolt?

          | Part | $A$ (mm²) | $E$ (GPa) | $\alpha$ (µε/°C) |
          |---|---|---|---|
          | Bolt | @{Ab} | 200 | 12 |
          | Sleeve | @{As} | 70 | 23 |
        figures:
          - alt: In a lengthwise section, a sleeve surrounds a bolt and is trapped between its head and its nut.
            diagram: |
              rect 0,-0.3 7,0.3 fill
              rect -0.7,-1.2 0,1.2 fill
              rect 7,-1.2 7.7,1.2 fill
              rect 0,0.55 7,1 fill orange
              rect 0,-1 7,-0.55 fill orange
              text 3.5,1.5 "sleeve" orange
              text 7.9,0 "bolt" right
              height 100
        number:
          answer: s
          significant: 3
          unit: MPa
          slips:
            - value: 200000 * m
              why: That makes the bolt absorb the whole mismatch, as if the sleeve could not be compressed.
            - value: 2.4 * dT
              why: That is the size of the stress in a steel bar between rigid walls. Here only the difference in expansion is resisted.
            - value: 1000 * F / As
              why: That is the size of the compressive stress in the sleeve.
        verify: 'u = root(f(z) = 200 * Ab * (z - 12 * dT) + 70 * As * (z - 23 * dT), 0, 5000); near(answer, 0.2 * (u - 12 * dT))'
        steps:
          - title: Compare the free expansions
            text: |
              Left alone, the sleeve would outgrow the bolt by 11 µε for each degree.
              $$(11 \times 10^{-6})(@{dT}) = @{m}$$
          - title: Close the mismatch elastically
            text: |
              With no outside load, the bolt's tension $F$ equals the sleeve's compression. The bolt's stretch and the sleeve's squeeze together make the lengths agree.
              $$\frac{F}{A_bE_b} + \frac{F}{A_sE_s} = @{m}$$
          - title: Solve for the shared force
            text: |
              The two values of $AE$ are @{200 * Ab} kN and @{70 * As} kN.
              $$\begin{aligned} F &= \frac{@{m}}{\frac{1}{@{200 * Ab}} + \frac{1}{@{70 * As}}} \\ &\approx @{sig(F, 4)}\ \text{kN} \end{aligned}$$
          - title: Find the bolt's stress
            text: |
              That force acts on the bolt's own area.
              $$\sigma = \frac{@{sig(1000 * F, 4)}}{@{Ab}} \approx @{sig(s, 3)}\ \text{MPa}$$
        takeaway: Joined materials are stressed by the difference in their expansions, which they absorb in proportion to their flexibilities.
