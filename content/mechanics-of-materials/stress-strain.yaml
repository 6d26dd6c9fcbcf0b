skills:
  - Find the average normal stress in a member under axial load
  - Find shear and bearing stresses in pins, bolts and plates
  - Turn measured deformations into normal and shear strains
  - Read stiffness, yield and permanent set from a stress-strain curve
  - Relate load to size changes with Hooke's law and Poisson's ratio
  - Size a rod or pin for a factor of safety
lessons:
  - id: normal-and-shear-stress
    title: Normal, Shear and Bearing Stress
    cards:
      - title: Cut the member to find the stress
        text: |
          Imagine a cut, and use equilibrium of one side to find the **internal** axial force $N$. Spread over the cut area, it gives the average normal stress.
          $$\sigma = \frac{N}{A}$$
          Tension is positive and compression is negative. Work in newtons and millimeters, because one N/mm² is one MPa. A pull of 12 kN on 200 mm² gives $12000/200 = 60$ MPa. Make a new cut wherever the load or the area changes.
        figures:
          - alt: A piece of bar is pulled left by the load P. Evenly spread arrows on its cut face pull it to the right.
            diagram: |
              rect 0,0 5,1.6 fill
              arrow 0,0.8 -2,0.8 "P" red
              arrow 5,0.2 6.2,0.2 orange
              arrow 5,0.8 6.2,0.8 "σ" orange
              arrow 5,1.4 6.2,1.4 orange
              height 80
      - title: Shear acts along the cut
        text: |
          Average shear stress is $\tau = V/A$, where $A$ is the surface that would slide. A bolt through two overlapping plates has one such cross section, so it is in **single shear**. A pin through a fork has two, so it is in **double shear**, and each carries half of the load. A 10 kN load on such a pin of area 100 mm² gives $5000/100 = 50$ MPa.

          When a hole is punched, the sliding surface is the wall of the hole.
      - title: A joint can fail in several ways
        text: |
          A bolt of diameter $d$ also presses on the side of its hole in a plate of thickness $t$. This **bearing stress** uses the projected area.
          $$\sigma_b = \frac{F}{dt}$$
          Here $F$ is the force on that bolt, so 9 kN on a 10 mm bolt in a 6 mm plate gives 150 MPa. The plate may also tear across its **net section**, the width left beside the holes times $t$. Find the load that each mode allows. The smallest is the joint's capacity.
    problems:
      - id: tube-in-compression
        title: Stress in a tubular post
        skill: 1
        variants:
          - {D: 60, t: 5, P: 80}
          - {D: 90, t: 6, P: 120}
          - {D: 48, t: 4, P: 65}
        let:
          d: D - 2 * t
          A: pi * (D^2 - d^2) / 4
          s: 1000 * P / A
        prompt: |
          A short round tube has an outside diameter of @{D} mm and a wall @{t} mm thick. It carries a centered compressive load of @{P} kN. What is the magnitude of the average normal stress?
        number:
          answer: s
          significant: 3
          unit: MPa
          slips:
            - value: 4000 * P / (pi * D^2)
              why: That spreads the load over a solid circle, but the bore carries nothing.
            - value: 4000 * P / (pi * (D^2 - (D - t)^2))
              why: That subtracts one wall thickness to get the inside diameter. A diameter crosses the wall twice.
        verify: 'near(integrate(f(r) = answer * 2 * pi * r, D / 2 - t, D / 2), 1000 * P)'
        steps:
          - title: Find the inside diameter
            text: |
              There is a wall on each side of the bore.
              $$d = @{D} - 2(@{t}) = @{d}\ \text{mm}$$
          - title: Find the area of metal
            text: |
              Only the ring between the two circles carries load.
              $$\begin{aligned} A &= \frac{\pi}{4}(@{D}^2 - @{d}^2) \\ &\approx @{sig(A, 4)}\ \text{mm}^2 \end{aligned}$$
          - title: Spread the load over the ring
            text: |
              A centered load gives a uniform stress, and newtons over square millimeters give megapascals.
              $$\sigma = \frac{@{1000 * P}}{@{sig(A, 4)}} \approx @{sig(s, 3)}\ \text{MPa}$$
        takeaway: Divide an axial force by the area of material that a cut actually passes through.
      - id: pin-in-a-fork
        title: The pin of a forked joint
        skill: 2
        variants:
          - {P: 36, d: 16, t: 14}
          - {P: 50, d: 20, t: 18}
          - {P: 24, d: 12, t: 15}
        let:
          A: pi * d^2 / 4
          s: 500 * P / A
        prompt: |
          A bar @{t} mm thick is held between the two arms of a fork by a pin of diameter @{d} mm. The joint carries a pull of @{P} kN. What is the average shear stress in the pin?
        figures:
          - alt: A bar enters a fork from the right. One pin passes through the upper arm, the bar and the lower arm. The fork and the bar are pulled apart by forces P.
            diagram: |
              polygon 0,-1.2 4,-1.2 4,-0.6 1,-0.6 1,0.6 4,0.6 4,1.2 0,1.2 fill
              rect 1.8,-0.5 7,0.5 fill gray
              rect 2.6,-1.6 3.3,1.6 fill orange
              text 2.95,2 "pin" orange
              arrow 0,0 -1.6,0 "P" red
              arrow 7,0 8.6,0 "P" red
              height 120
        choice:
          show: '@{sig(it, 3)} MPa'
          right: {value: s}
          wrong:
            - value: 2 * s
              why: That puts the whole pull on one cross section of the pin. Each arm of the fork takes half.
            - value: 1000 * P / (d * t)
              why: That is the bearing stress between the pin and the bar, found from the projected area.
            - value: s / 4
              why: That uses the pin's diameter as its radius in the area of a circle.
        verify: 'near(2 * integrate(f(r) = answer * 2 * pi * r, 0, d / 2), 1000 * P)'
        steps:
          - title: Count the places where the pin would be cut
            text: |
              To pull the bar free, the pin must shear on both faces of the bar. The two sections share the pull.
              $$V = \frac{@{P}}{2} = @{P / 2}\ \text{kN}$$
          - title: Find the area of one shear plane
            text: |
              It is the pin's cross section, so the bar's thickness plays no part.
              $$A = \frac{\pi (@{d})^2}{4} \approx @{sig(A, 4)}\ \text{mm}^2$$
          - title: Divide that plane's force by its area
            text: |
              With the force in newtons,
              $$\tau = \frac{@{500 * P}}{@{sig(A, 4)}} \approx @{sig(s, 3)}\ \text{MPa}$$
        takeaway: Count a pin's shear planes by asking how many cuts it would take to free the joint.
      - id: worst-segment-of-a-bar
        title: The most stressed part of a stepped bar
        skill: 1
        kind: chain
        variants:
          - {F: 90, P: 30, A1: 500, A2: 300}
          - {F: 100, P: 36, A1: 800, A2: 240}
          - {F: 110, P: 26, A1: 600, A2: 250}
        let:
          s1: 1000 * (P - F) / A1
          s2: 1000 * P / A2
          s: 'abs(s1) > s2 ? s1 : s2'
        prompt: |
          The bar is fixed at $A$ and carries axial loads of @{F} kN at $B$ and @{P} kN at $C$, as shown. Segment $AB$ has an area of @{A1} mm², and $BC$ has @{A2} mm². Find the average normal stress of greatest magnitude, with its sign. Tension is positive.
        figures:
          - alt: A bar runs from a wall at A through a step at B to a free end C on the right. At B, @{F} kN acts to the left. At C, @{P} kN acts to the right.
            diagram: |
              ground 0,-1.4 0,1.4 left
              rect 0,-0.8 4,0.8 fill
              rect 4,-0.45 7.5,0.45 fill
              arrow 4,0 2,0 red
              text 2.8,1.3 "@{F} kN" red
              arrow 7.5,0 9.3,0 red
              text 8.6,0.8 "@{P} kN" red
              text 0.4,-1.3 "A"
              text 4,-1.3 "B"
              text 7.5,-1.3 "C"
              height 110
        number:
          answer: s
          unit: MPa
          slips:
            - value: s1 + s2 - s
              why: That is the stress in the other segment, whose magnitude is smaller. Neither force nor area alone decides which is worse.
            - value: -1000 * F / A1
              why: That takes the load at $B$ as the force in $AB$. The pull at $C$ passes through $AB$ too, and cancels part of it.
        verify: 'R = root(f(r) = r - F + P, 0, 500); q = [-R / A1, (F - R) / A2] * 1000; near(abs(answer), max(abs(q))) and (near(answer, q[1]) or near(answer, q[2]))'
        steps:
          - title: Cut each segment and keep the free end
            text: |
              Beyond a cut in $BC$ there is only the pull at $C$, so $N_{BC} = @{P}$ kN. Beyond a cut in $AB$, both loads act.
              $$N_{AB} = @{P} - @{F} = @{P - F}\ \text{kN}$$
          - title: Give each force its own area
            text: |
              The sign of each force carries into its stress.
              $$\sigma_{AB} = \frac{@{1000 * (P - F)}}{@{A1}} = @{s1}\ \text{MPa}$$
              $$\sigma_{BC} = \frac{@{1000 * P}}{@{A2}} = @{s2}\ \text{MPa}$$
          - title: Compare the magnitudes
            text: |
              The @{s < 0 ? "compression in the thick segment" : "tension in the thin segment"} is the greater, so the stress asked for is $@{s}$ MPa.
        takeaway: The critical segment has the largest ratio of internal force to area, so check every segment.
      - id: thickest-plate-to-punch
        title: The thickest plate a punch can pierce
        skill: 2
        kind: chain
        variants:
          - {d: 20, tu: 300, s: 750}
          - {d: 16, tu: 350, s: 700}
          - {d: 25, tu: 320, s: 600}
        let:
          F: s * pi * d^2 / 4
          t: s * d / (4 * tu)
        prompt: |
          A flat-ended round punch of diameter @{d} mm may carry an average compressive stress of at most @{s} MPa. What is the thickest plate that it can pierce, if the plate fails at an average shear stress of @{tu} MPa?
        number:
          answer: t
          significant: 3
          unit: mm
          slips:
            - value: pi * t
              why: That shears an area of diameter times thickness. The plate is cut all around the hole's circumference.
            - value: 2 * t
              why: That takes the circumference of the hole as $\pi r$ instead of $\pi d$.
        verify: 'near(integrate(f(a) = tu * answer * d / 2, 0, 2 * pi), integrate(g(r) = s * 2 * pi * r, 0, d / 2))'
        steps:
          - title: Find the most force that the punch can deliver
            text: |
              Compression acts over the punch's circular cross section.
              $$\begin{aligned} F &= @{s} \times \frac{\pi (@{d})^2}{4} \\ &\approx @{sig(F, 4)}\ \text{N} \end{aligned}$$
          - title: Identify the surface that shears
            text: |
              The slug slides out along the wall of the hole, a cylinder of area $\pi d t$. Piercing therefore needs
              $$F = \tau_u\,\pi d t$$
          - title: Solve for the thickness
            text: |
              The thickest plate uses all of the available force.
              $$t = \frac{@{sig(F, 4)}}{@{tu}\pi (@{d})} \approx @{sig(t, 3)}\ \text{mm}$$
        takeaway: One force can act on two different areas, across one for normal stress and along the other for shear.
      - id: lap-joint-capacity
        title: The capacity of a bolted lap joint
        skill: 2
        kind: chain
        variants:
          - {d: 20, t: 8, w: 90}
          - {d: 16, t: 10, w: 100}
          - {d: 20, t: 5, w: 140}
        let:
          Ps: 2 * 100 * pi * d^2 / 4
          Pb: 2 * 250 * d * t
          Pt: 140 * (w - 2 * d) * t
          P: min(Ps, Pb, Pt)
        prompt: |
          Two plates, each @{w} mm wide and @{t} mm thick, overlap and are joined by two @{d} mm bolts set side by side across the width. The bolts fill their holes and share the load equally. The allowable average stresses are 100 MPa for bolt shear, 250 MPa for bearing and 140 MPa for tension in the plates. Ignoring friction, what is the largest allowable pull $P$?
        figures:
          - alt: Seen from above, two plates overlap. Two bolts lie on one line across the width, and the plates are pulled apart by forces P.
            diagram: |
              rect 0,0 5,3 fill gray
              rect 3,0 8,3 fill
              circle 4,0.8 0.33 orange fill
              circle 4,2.2 0.33 orange fill
              arrow 0,1.5 -1.5,1.5 "P" red
              arrow 8,1.5 9.5,1.5 "P" red
              height 100
        number:
          answer: P / 1000
          significant: 3
          unit: kN
          slips:
            - value: max(Ps, Pb, Pt) / 1000
              why: That is the largest of the three limits. The other two stresses would already be too high.
            - value: min(Ps, Pb) / 2000
              why: That is what one bolt can pass on. The pull is shared by two.
        verify: 'F = 1000 * answer; near(max(F / 2 / (pi * d^2 / 4) / 100, F / 2 / (d * t) / 250, F / (w * t - 2 * d * t) / 140), 1)'
        steps:
          - title: Find the pull that the bolts allow in shear
            text: |
              Two overlapping plates put each bolt in single shear, so there are two shear planes in all.
              $$2(100)\frac{\pi (@{d})^2}{4} \approx @{sig(Ps, 4)}\ \text{N}$$
          - title: Find the pull that bearing allows
            text: |
              Each bolt presses on a projected area $dt$ of each plate.
              $$2(250)(@{d})(@{t}) = @{Pb}\ \text{N}$$
          - title: Find the pull that the net section allows
            text: |
              A cut across the plate passes through both holes, leaving @{w - 2 * d} mm of width.
              $$140(@{w - 2 * d})(@{t}) = @{Pt}\ \text{N}$$
          - title: Pick the limit that is reached first
            text: |
              All three must be respected, so @{P == Ps ? "bolt shear" : (P == Pb ? "bearing" : "tension in the net section")} governs, at @{sig(P / 1000, 3)} kN.
        takeaway: A joint is only as strong as its weakest failure mode, and which one that is depends on its proportions.
  - id: strain-and-the-tension-test
    title: Strain and the Tension Test
    cards:
      - title: Two ways to deform
        text: |
          **Normal strain** is a change in length divided by the original length of the same piece.
          $$\varepsilon = \frac{\delta}{L}$$
          A 2000 mm wire that stretches 1 mm has a strain of 0.0005. That is 0.05%, or 500 microstrain (µε).

          **Shear strain** $\gamma$ is the decrease, in radians, of an angle that began as a right angle. Both edges of the corner may turn. For small movements, an edge turns by its end's sideways movement divided by its length, and points on a rigid bar move in proportion to their distance from its pivot.
      - title: What a tension test shows
        text: |
          The curve starts as a straight line whose slope is the **elastic modulus** $E$. The line ends at the proportional limit. Mild steel then **yields** at nearly constant stress, hardens up to its **ultimate strength**, and forms a neck before it breaks.

          Many metals have no plateau. For them, start at a strain of 0.2% and draw a line parallel to the elastic one. It meets the curve at the **offset yield strength**.
        figures:
          - alt: A stress-strain curve starts straight and bends over. A dashed line, parallel to the straight part, starts at 0.2 percent strain and meets the curve at the yield strength.
            plot: |
              x 0..1.2 "Strain" bare
              y 0..5 "Stress" bare
              axes nogrid height=130
              line 0,0 0.25,2.5 blue
              fn 2.5 + (10*x - 2.5)/(1 + (10*x - 2.5)/1.5) on=0.25..1.2 blue
              line 0.2,0 0.62,4.2 dashed orange
              point 0.55,3.5 "yield" below-right
              xtick 0.2 "0.2%"
      - title: Unloading follows the elastic slope
        text: |
          A metal that is unloaded after yielding does not retrace its curve. It comes down a straight line of slope $E$, and recovers a strain of $\sigma/E$, where $\sigma$ is the stress that it had reached. The rest is **permanent set**.

          A bar with $E = 200$ GPa, taken to 300 MPa at a strain of 0.0100, recovers 0.0015 and keeps 0.0085.
    problems:
      - id: stages-of-a-tension-test
        title: Four moments in a tension test
        skill: 4
        prompt: |
          The sketch shows the engineering stress-strain curve of a mild steel specimen. Match each point to the specimen's behavior there.
        figures:
          - alt: Point K is partway up the initial straight line. Point M is on the flat stretch that follows. Point J is at the top of the curve. Point N is on the rise between the flat stretch and the top.
            plot: |
              x 0..10 "Strain" bare
              y 0..10 "Stress" bare
              axes nogrid height=150
              line 0,0 0.8,5 2.6,5 blue
              curve 2.6,5 4,7.1 7,8.5 9.4,6.8 blue
              point 0.4,2.5 "K" right
              point 1.7,5 "M" above
              point 4,7.1 "N" below-right
              point 7,8.5 "J" above
        match:
          - left: Point K
            right: Springs back fully if unloaded
            why: It lies on the initial straight line, where all of the strain is elastic.
          - left: Point M
            right: Flows at its yield stress
            why: On the plateau, the strain grows with no increase in load.
          - left: Point N
            right: Gains strength as it flows
            why: The curve rises again because plastic strain hardens the steel.
          - left: Point J
            right: Starts to form a neck
            why: At the ultimate strength, hardening can no longer make up for the loss of area.
        steps:
          - title: Find where the elastic behavior ends
            text: |
              Only the steep straight part is reversible, and K lies on it. The plateau at M is yielding.
          - title: Explain the second rise
            text: |
              At N, more load is needed for more plastic strain. The steel is strain hardening.
          - title: Explain why the curve has a peak
            text: |
              Engineering stress is load over the original area. From J onward, one region thins faster than it hardens, so the load falls as a neck develops.
        takeaway: The peak of a ductile metal's engineering curve marks the start of necking, not the fracture.
      - id: distorted-plate
        title: Shear strain in a distorted plate
        skill: 3
        variants:
          - {W: 400, H: 250, a: 0.6, b: 0.8}
          - {W: 500, H: 200, a: 1.0, b: 0.7}
          - {W: 300, H: 200, a: 0.9, b: 0.2}
        let:
          g: 1000 * (a / W + b / H)
        prompt: |
          A rectangular plate has $AB = @{W}$ mm and $AD = @{H}$ mm. Under load, $A$ stays in place, $B$ moves up by @{a} mm and $D$ moves right by @{b} mm. The edges stay straight. What is the engineering shear strain $\gamma$ at $A$, in milliradians?
        figures:
          - alt: A dashed rectangle has A at its lower left, B at its lower right and D at its upper left. The deformed shape, exaggerated, has B raised and D shifted to the right.
            diagram: |
              rect 0,0 6,3.6 dashed gray
              polygon 0,0 6,0.7 6.9,4.3 0.9,3.6 fill
              point A 0,0 below-left
              point B 6,0.7 right
              point D 0.9,3.6 above
              height 150
        number:
          answer: g
          decimals: 2
          unit: mrad
          slips:
            - value: 1000 * b / H
              why: That counts only the turn of edge $AD$. Edge $AB$ also turns into the corner.
            - value: 1000 * (a / H + b / W)
              why: That divides each movement by the length of the other edge instead of the edge that turns.
            - value: 1000 * abs(a / W - b / H)
              why: That subtracts the two turns, but both of them close the right angle.
        verify: 'near(answer / 1000, pi / 2 - acos(dot([W, a], [b, H]) / (norm([W, a]) * norm([b, H]))), 0.001)'
        steps:
          - title: Find how far the bottom edge turns
            text: |
              A small angle in radians is the sideways movement over the edge's length.
              $$\frac{@{a}}{@{W}} = @{a / W}$$
          - title: Find how far the left edge turns
            text: |
              Its top moves to the right, toward the bottom edge.
              $$\frac{@{b}}{@{H}} = @{b / H}$$
          - title: Find the change in the right angle
            text: |
              The edges turn toward each other, so the turns add.
              $$\gamma = @{a / W} + @{b / H} = @{g / 1000}$$
              That is @{fix(g, 2)} mrad.
        takeaway: Shear strain is the whole change in a right angle, with a share from each edge that turns.
      - id: wire-under-a-rigid-bar
        title: Strain in a wire that holds a bar
        skill: 3
        kind: chain
        variants:
          - {a: 1.2, L: 3, h: 2, d: 4.5}
          - {a: 0.8, L: 2, h: 1.5, d: 3}
          - {a: 1.5, L: 2.5, h: 1.2, d: 2.5}
        let:
          u: d * a / L
          s: 1000 * u / h
        prompt: |
          A rigid bar $AC$, @{L} m long, is pinned at $A$. A vertical wire @{h} m long holds it at $B$, which is @{a} m from $A$. A load makes end $C$ drop @{d} mm. What strain does this cause in the wire, in microstrain?
        figures:
          - alt: A horizontal bar is pinned at its left end A. A wire rises from B to a ceiling, and a load pulls down at the right end C.
            diagram: |
              beam 0,0 8,0
              pin 0,0 "A"
              line @{8 * a / L},0 @{8 * a / L},3 "@{h} m" blue right
              ground @{8 * a / L - 1},3 @{8 * a / L + 1},3 above
              text @{8 * a / L},-0.6 "B"
              text 8,0.6 "C"
              arrow 8,0 8,-1.5 red
              height 160
        number:
          answer: s
          unit: µε
          slips:
            - value: 1000 * d / h
              why: That stretches the wire by the whole drop of $C$. Point $B$ is nearer the pivot and moves less.
            - value: 1000 * d / L
              why: That is the bar's rotation in microradians. The wire's strain uses the wire's own stretch and length.
        verify: 'q = asin(d / 1000 / L); near(answer, 1e6 * (hypot(a - a * cos(q), h + a * sin(q)) / h - 1), 0.001)'
        steps:
          - title: Find how far the wire's end moves
            text: |
              The bar stays straight as it turns about $A$, so the drops are in proportion to the distances from $A$.
              $$\delta_B = @{d} \times \frac{@{a}}{@{L}} = @{u}\ \text{mm}$$
          - title: Compare the stretch with the wire's length
            text: |
              The rotation is so small that $B$ moves almost straight down, along the wire.
              $$\varepsilon = \frac{@{u}}{@{1000 * h}} = @{s / 1e6}$$
          - title: Express the strain in millionths
            text: |
              One microstrain is $10^{-6}$, so the wire's strain is @{s} µε.
        takeaway: Use the geometry of the rigid parts to find each flexible member's own change in length.
      - id: offset-yield-strength
        title: Yield strength without a plateau
        skill: 4
        variants:
          - {E: 100, p: 250, c: 262.5}
          - {E: 75, p: 200, c: 166.7}
          - {E: 70, p: 210, c: 280}
        let:
          Y: 10 * round((p - E + sqrt(E^2 + 2 * E * c)) / 10)
          u: 10 * E * [0.4, 0.6, 0.8, 1.4] - p
          S: round(p + u ./ (1 + u / c))
        prompt: |
          The graph shows the start of a tension test on an alloy. Which value is closest to its 0.2% offset yield strength?
        figures:
          - alt: The curve is straight from the origin through @{2 * E} MPa at 0.2 percent strain, up to @{p} MPa. It then bends through @{S[1]} MPa at 0.4 percent, @{S[2]} at 0.6, @{S[3]} at 0.8 and @{S[4]} at 1.4.
            plot: |
              x 0..1.4 "Strain (%)" step=0.2
              y 0..500 "Stress (MPa)" step=50
              axes height=220
              line 0,0 @{p / (10 * E)},@{p} blue
              fn @{p} + (@{10 * E}*x - @{p})/(1 + (@{10 * E}*x - @{p})/@{c}) on=@{p / (10 * E)}..1.4 blue
        choice:
          show: '@{it} MPa'
          right: {value: Y}
          wrong:
            - value: 2 * E
              why: That reads straight up from 0.2% strain, where the alloy is still elastic. The offset line must slope.
            - value: p
              why: That is the proportional limit, where the curve starts to bend and almost no permanent strain has formed.
            - value: 10 * round(S[4] / 10)
              why: That is the highest stress plotted. Unloading from there would leave far more than 0.2% strain.
        verify: 'C(z) = p + 1 / (1 / (10 * E * z - p) + 1 / c); near(answer, C(root(f(z) = C(z) - 10 * E * (z - 0.2), 0.35, 1.4)), 0.02)'
        steps:
          - title: Measure the slope of the straight part
            text: |
              The line reaches about @{2 * E} MPa at a strain of 0.2%.
              $$E = \frac{@{2 * E}}{0.002} = @{1000 * E}\ \text{MPa}$$
          - title: Draw the offset line
            text: |
              Start at 0.2% on the strain axis and rise with that same slope. This is the unloading path that leaves 0.2% of permanent strain.
            figures:
              - alt: The offset line meets the curve at @{Y} MPa.
                plot: |
                  x 0..1.4 "Strain (%)" step=0.2
                  y 0..500 "Stress (MPa)" step=100
                  line 0,0 @{p / (10 * E)},@{p} blue
                  fn @{p} + (@{10 * E}*x - @{p})/(1 + (@{10 * E}*x - @{p})/@{c}) on=@{p / (10 * E)}..1.4 blue
                  line 0.2,0 @{0.2 + (Y + 60) / (10 * E)},@{Y + 60} dashed orange
                  point @{0.2 + Y / (10 * E)},@{Y}
          - title: Read the crossing and check it
            text: |
              The line meets the curve at @{Y} MPa and @{0.2 + Y / (10 * E)}% strain. Removing the elastic part leaves the offset, as it should.
              $$@{0.002 + Y / (1000 * E)} - \frac{@{Y}}{@{1000 * E}} = 0.002$$
        takeaway: The 0.2% in an offset yield strength is the permanent strain, not the total strain.
      - id: permanent-stretch
        title: What remains after an overload
        skill: 4
        kind: chain
        variants:
          - {Y: 280, ey: 0.004, S: 360, e2: 0.024, s: 340, L: 500}
          - {Y: 400, ey: 0.002, S: 500, e2: 0.022, s: 460, L: 400}
          - {Y: 300, ey: 0.003, S: 420, e2: 0.023, s: 360, L: 800}
        let:
          E: Y / ey
          et: ey + (s - Y) / (S - Y) * (e2 - ey)
          ep: et - s / E
        prompt: |
          A metal's stress-strain curve is modeled by two straight lines. It yields at $A$, with @{Y} MPa and a strain of @{ey}, and hardens to $B$, with @{S} MPa and a strain of @{e2}. A bar of it, @{L} mm long, is pulled to @{s} MPa and then fully unloaded. What is its permanent elongation?
        figures:
          - alt: A steep line runs from the origin to A, and a much flatter line runs from A to B.
            plot: |
              x 0..0.025 "Strain" step=0.005
              y 0..600 "Stress (MPa)" step=100
              axes height=140
              line 0,0 @{ey},@{Y} @{e2},@{S}
              point @{ey},@{Y} "A" above
              point @{e2},@{S} "B" above
        number:
          answer: ep * L
          significant: 3
          unit: mm
          slips:
            - value: et * L
              why: That is the elongation while the load is on. Its elastic part is recovered.
            - value: (et - ey) * L
              why: That recovers only the strain at first yield. The bar unloads from @{s} MPa, so it springs back farther.
        verify: 'near(answer / L, integrate(f(q) = (e2 - ey) / (S - Y) - ey / Y, Y, s))'
        steps:
          - title: Find the strain under full load
            text: |
              The stress is @{s - Y} MPa above yield, so interpolate along the line from $A$ to $B$.
              $$@{ey} + \frac{@{s - Y}}{@{S - Y}} \times @{e2 - ey} = @{et}$$
          - title: Find the slope of the unloading line
            text: |
              Unloading is elastic, so it has the slope of the first line.
              $$E = \frac{@{Y}}{@{ey}} = @{E}\ \text{MPa}$$
          - title: Remove the strain that springs back
            text: |
              The stress falls by the full @{s} MPa.
              $$@{et} - \frac{@{s}}{@{E}} \approx @{sig(ep, 4)}$$
          - title: Turn the remaining strain into a length
            text: |
              The whole bar was strained alike.
              $$@{sig(ep, 4)} \times @{L} \approx @{sig(ep * L, 3)}\ \text{mm}$$
        takeaway: Springback is the stress at unloading divided by the modulus, even when that stress is above yield.
  - id: elasticity-and-safety
    title: Elastic Constants and Safe Sizes
    cards:
      - title: Longer means thinner
        text: |
          In the linear elastic range, a bar under axial stress obeys **Hooke's law**, $\sigma = E\varepsilon$. Its width changes in the opposite sense, by **Poisson's ratio** $\nu$.
          $$\varepsilon_\text{lat} = -\nu\,\varepsilon$$
          With $E = 200$ GPa and $\nu = 0.3$, a tension of 100 MPa gives strains of 500 µε along the bar and −150 µε across it.

          In shear, $\tau = G\gamma$. For an isotropic material, the three constants are linked.
          $$G = \frac{E}{2(1 + \nu)}$$
      - title: Stiffness is not strength
        text: |
          The modulus says how much a part deforms while it is elastic. The yield strength says how much stress it can take before the deformation becomes permanent.

          Alloying and heat treatment can multiply a steel's yield strength several times, yet its modulus stays near 200 GPa. Aluminum alloys, whether weak or strong, all stay near 70 GPa.
      - title: Design to an allowable stress
        text: |
          A **factor of safety** $n$ keeps the working stress below the stress that causes failure.
          $$\sigma_\text{allow} = \frac{\sigma_\text{fail}}{n}$$
          Use statics to find the force in the part, and divide by the allowable stress to get the area. For a pin, that force is the **resultant** of its components.

          A tie that carries 30 kN, yields at 300 MPa and needs $n = 2$ may work at 150 MPa. Its area must be at least $30000/150 = 200$ mm².
    problems:
      - id: swap-in-a-stronger-steel
        title: A tie remade in a stronger steel
        skill: 5
        prompt: |
          A steel tie works at 120 MPa and has a yield strength of 250 MPa. It is replaced by a tie of the same size, under the same load, made of a steel that yields at 500 MPa. What happens to the elongation, and to the factor of safety against yielding?
        choice:
          right: Same elongation, twice the factor of safety
          wrong:
            - text: Half the elongation, twice the factor of safety
              why: That treats a stronger steel as a stiffer one. Steels have nearly the same modulus, whatever their yield strength.
            - text: Half the elongation, same factor of safety
              why: That is the effect of doubling the modulus. It is the yield strength that has doubled.
            - text: Same elongation, same factor of safety
              why: The working stress is unchanged, but the factor of safety compares it with a yield strength that has doubled.
        steps:
          - title: See whether the working stress changes
            text: |
              The load and the area are the same, so both ties work at 120 MPa, and both are elastic.
          - title: Ask which property sets the stretch
            text: |
              Elastic strain is $\sigma/E$. Both steels have a modulus near 200 GPa, so they stretch alike.
          - title: Ask which property sets the margin
            text: |
              The factor of safety rises from $250/120 \approx 2.08$ to $500/120 \approx 4.17$.
        takeaway: A stronger grade of the same metal raises the safe load but does not reduce elastic deformation.
      - id: hanger-rod-diameter
        title: Sizing a hanger rod
        skill: 6
        variants:
          - {P: 45, Y: 250, U: 400, n: 2}
          - {P: 80, Y: 350, U: 480, n: 2.5}
          - {P: 28, Y: 270, U: 310, n: 1.8}
        let:
          A: 1000 * P * n / Y
          d: sqrt(4 * A / pi)
        prompt: |
          A solid round rod must carry a tension of @{P} kN with a factor of safety of @{n} against **yielding**. Its metal has a yield strength of @{Y} MPa and an ultimate strength of @{U} MPa. What is the smallest diameter that will do?
        number:
          answer: d
          significant: 3
          unit: mm
          slips:
            - value: d * sqrt(Y / U)
              why: That applies the factor to the ultimate strength, which guards against breaking and not against yielding.
            - value: d / sqrt(n)
              why: That rod would be just at yield under the working load, with no margin.
            - value: d / 2
              why: That is the rod's radius.
        verify: 'near(integrate(f(r) = Y * 2 * pi * r, 0, answer / 2) / (1000 * P), n)'
        steps:
          - title: Find the stress that the rod may work at
            text: |
              The failure to be avoided is yielding, so the factor divides the yield strength.
              $$\sigma_\text{allow} = \frac{@{Y}}{@{n}} = @{Y / n}\ \text{MPa}$$
          - title: Find the area that keeps it there
            text: |
              Any smaller area would raise the stress above that limit.
              $$A = \frac{@{1000 * P}}{@{Y / n}} \approx @{sig(A, 4)}\ \text{mm}^2$$
          - title: Convert the area to a diameter
            text: |
              A circle has $A = \pi d^2/4$.
              $$d = \sqrt{\frac{4(@{sig(A, 4)})}{\pi}} \approx @{sig(d, 3)}\ \text{mm}$$
        takeaway: A factor of safety belongs to a named kind of failure, so apply it to the matching strength.
      - id: load-to-fill-a-bore
        title: Squeezing a plug until it touches
        skill: 5
        kind: chain
        variants:
          - {d: 40, c: 0.02, E: 70, nu: 0.33}
          - {d: 50, c: 0.015, E: 100, nu: 0.34}
          - {d: 25, c: 0.006, E: 200, nu: 0.3}
        let:
          ea: c / d / nu
          s: 1000 * E * ea
          A: pi * d^2 / 4
          P: s * A / 1000
        prompt: |
          A short solid cylinder of diameter @{d} mm stands centered in a rigid bore whose diameter is @{c} mm larger. The cylinder has $E = @{E}$ GPa and $\nu = @{nu}$, and it stays elastic. What axial compressive force makes it just touch the bore? Ignore friction at its ends.
        number:
          answer: P
          significant: 3
          unit: kN
          slips:
            - value: P * nu
              why: That puts the sideways strain into Hooke's law. The axial strain is larger, by a factor of $1/\nu$.
            - value: P * nu^2
              why: That multiplies the sideways strain by $\nu$. Going from sideways strain to axial strain, divide by it.
            - value: 2 * P
              why: That divides the change in diameter by the radius, which doubles the sideways strain.
        verify: 'near(ode(f(F, D) = nu * D / (E * pi * d^2 / 4), 0, d, answer) - d, c, 0.002)'
        steps:
          - title: Find the sideways strain that closes the gap
            text: |
              The diameter has to grow by @{c} mm.
              $$\varepsilon_\text{lat} = \frac{@{c}}{@{d}} = @{c / d}$$
          - title: Find the axial strain that causes it
            text: |
              Since $\varepsilon_\text{lat} = -\nu\varepsilon$, the cylinder must shorten.
              $$\varepsilon = -\frac{@{c / d}}{@{nu}} \approx -@{sig(ea, 4)}$$
          - title: Find the axial stress
            text: |
              Until contact there is no sideways stress, so the compression is $E$ times that strain.
              $$@{1000 * E} \times @{sig(ea, 4)} \approx @{sig(s, 4)}\ \text{MPa}$$
          - title: Turn the stress into a force
            text: |
              The cross section has an area of @{sig(A, 4)} mm².
              $$@{sig(s, 4)} \times @{sig(A, 4)} \approx @{sig(1000 * P, 3)}\ \text{N}$$
              That is @{sig(P, 3)} kN.
        takeaway: Poisson's ratio links strains, so turn a change in width into a strain before using it.
      - id: shear-modulus-from-a-pull
        title: A shear modulus from a tension test
        skill: 5
        kind: chain
        variants:
          - {d: 12.5, L: 50, P: 20, u: 0.116, v: 0.0096}
          - {d: 16, L: 100, P: 50, u: 0.122, v: 0.0056}
          - {d: 10, L: 80, P: 15, u: 0.146, v: 0.0062}
        let:
          s: 4000 * P / (pi * d^2)
          E: s * L / u / 1000
          nu: v * L / (d * u)
          G: E / (2 * (1 + nu))
        prompt: |
          An isotropic specimen has a diameter of @{d} mm and a gauge length of @{L} mm. Under an elastic pull of @{P} kN, the gauge length grows by @{u} mm and the diameter shrinks by @{v} mm. What is the material's shear modulus?
        choice:
          show: '@{sig(it, 3)} GPa'
          right: {value: G}
          wrong:
            - value: E / (2 * (1 + v / u))
              why: That takes Poisson's ratio from the two changes in size. It is the ratio of the two strains.
            - value: E / (2 * (1 - nu))
              why: That makes Poisson's ratio negative because the diameter shrinks. Its definition already contains that minus sign.
            - value: E
              why: That is the elastic modulus in tension, which is only a step on the way.
        verify: 'tau = P / (pi * d^2 / 4) / 2; near(answer * (u / L + v / d), tau)'
        steps:
          - title: Turn both measurements into strains
            text: |
              Each change is divided by its own original size.
              $$\varepsilon = \frac{@{u}}{@{L}} = @{u / L}$$
              $$\varepsilon_\text{lat} = -\frac{@{v}}{@{d}} = -@{v / d}$$
          - title: Find the elastic modulus
            text: |
              The pull acts on @{sig(pi * d^2 / 4, 4)} mm², so the stress is @{sig(s, 4)} MPa.
              $$E = \frac{@{sig(s, 4)}}{@{u / L}} \approx @{sig(1000 * E, 4)}\ \text{MPa}$$
          - title: Find Poisson's ratio
            text: |
              It is the sideways contraction for each unit of axial strain.
              $$\nu = \frac{@{v / d}}{@{u / L}} \approx @{fix(nu, 3)}$$
          - title: Link the three constants
            text: |
              An isotropic material has only two independent elastic constants, so these fix $G$.
              $$G = \frac{@{sig(E, 4)}}{2(1 + @{fix(nu, 3)})} \approx @{sig(G, 3)}\ \text{GPa}$$
        takeaway: Measuring both strains in one tension test gives all the elastic constants of an isotropic material.
      - id: pin-for-a-boom
        title: Sizing the pin of a boom
        skill: 6
        kind: chain
        variants:
          - {L: 3, a: 1, W: 30, q: 30, tu: 300, n: 3}
          - {L: 4, a: 3, W: 40, q: 35, tu: 350, n: 2.5}
          - {L: 2.5, a: 1, W: 45, q: 40, tu: 240, n: 3}
        let:
          Ty: W * a / L
          Ax: Ty / tand(q)
          Ay: W - Ty
          R: hypot(Ax, Ay)
          A: 500 * R * n / tu
          d: sqrt(4 * A / pi)
        prompt: |
          A light horizontal boom $AB$, @{L} m long, is held by a cable at @{q}° to it. A @{W} kN load hangs @{a} m from $A$. The pin at $A$ is in double shear and fails at an average shear stress of @{tu} MPa. What pin diameter gives a factor of safety of @{n}?
        figures:
          - alt: A boom is pinned to a wall at A. A cable runs from its tip B up to the wall, at @{q} degrees to the boom. A load of @{W} kN hangs between A and B.
            diagram: |
              beam 0,0 6,0
              pin 0,0 left
              text 0.3,0.55 "A"
              text 6.5,0 "B"
              line 6,0 0,@{6 * tand(q)} blue
              pin 0,@{6 * tand(q)} left
              angle 0,@{6 * tand(q)} 6,0 0,0 "@{q}°"
              arrow @{6 * a / L},0 @{6 * a / L},-1.5 "@{W} kN" red
              height 200
        number:
          answer: d
          significant: 3
          unit: mm
          slips:
            - value: d * sqrt(Ay / R)
              why: That uses only the vertical reaction. The cable also pushes the boom horizontally against the pin.
            - value: d * sqrt(2)
              why: That sizes the pin for single shear, but two sections share the reaction.
            - value: d * sqrt((Ax + Ay) / R)
              why: That adds the two components of the reaction as numbers. They are perpendicular, so their squares add.
        verify: 'R = 2 * tu / n * pi * answer^2 / 4000; near(R * sin(atan2((L - a) * tand(q), a)) * L, W * (L - a))'
        steps:
          - title: Take moments about the pin
            text: |
              Only the vertical part of the cable's pull balances the load's moment.
              $$T_y = \frac{@{W} \times @{a}}{@{L}} = @{Ty}\ \text{kN}$$
              $$T_x = \frac{@{Ty}}{\tan(@{q}^\circ)} \approx @{sig(Ax, 4)}\ \text{kN}$$
          - title: Find the whole force on the pin
            text: |
              The pin balances $T_x$, and carries the remaining @{Ay} kN of the load.
              $$R = \sqrt{@{sig(Ax, 4)}^2 + @{Ay}^2} \approx @{sig(R, 4)}\ \text{kN}$$
          - title: Find the area of one shear plane
            text: |
              The allowable stress is $@{tu}/@{n} = @{tu / n}$ MPa, and each plane takes half of $R$.
              $$A = \frac{@{sig(1000 * R, 4)}}{2(@{tu / n})} \approx @{sig(A, 4)}\ \text{mm}^2$$
          - title: Find the diameter with that area
            text: |
              Each shear plane is a circular section of the pin.
              $$d = \sqrt{\frac{4(@{sig(A, 4)})}{\pi}} \approx @{sig(d, 3)}\ \text{mm}$$
        takeaway: A pin is sheared by the resultant reaction, so combine the components before sizing it.
