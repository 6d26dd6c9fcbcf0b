skills:
  - Find the transverse shear stress at a level in a beam
  - Use shear flow to design the fasteners of a built-up beam
  - Find hoop and longitudinal stresses in a thin-walled vessel
  - Size a vessel's wall for its internal pressure
  - Add axial and bending stresses under an off-center load
  - Find the stresses at a point under bending and torsion
lessons:
  - id: shear-in-beams
    title: Shear in Beams
    cards:
      - title: Layers try to slide
        text: |
          Loose planks slide over each other when they are bent. In a solid elastic beam, shear stress stops the sliding. At a level where the width is $t$,
          $$\tau = \frac{VQ}{It} \qquad Q = A'\,\bar y'$$
          Here $A'$ is the area **beyond** that level, and $\bar y'$ is the distance from its centroid to the neutral axis. If $A'$ has several parts, add their values of $Q$. The shear force $V$ and the moment of inertia $I$ belong to the whole section.
        figures:
          - alt: The top strip of a rectangular section is shaded. Its center is marked, at a distance above the dashed neutral axis.
            diagram: |
              rect 0,-3 3,3
              rect 0,1.4 3,3 fill orange
              line -0.6,0 3.6,0 dashed gray
              point 1.5,2.2
              text -0.1,2.2 "A′" left orange
              text -0.7,0 "neutral axis" left
              dim 3,0 3,2.2 "distance" right
              height 130
      - title: Shear peaks where bending stress vanishes
        text: |
          At the top and bottom faces, $Q$ is zero, and so is the shear stress. In a rectangle or an I-beam, the stress is greatest at the neutral axis. For a **rectangle**, $Q = bh^2/8$ there, which gives
          $$\tau_\text{max} = \frac{3V}{2A}$$
          A shear force of 8 kN on 10,000 mm² averages 0.8 MPa and peaks at 1.2 MPa. In an I-beam, the thin web carries nearly all of the shear.
      - title: Fasteners carry the shear flow
        text: |
          A joint that runs along a built-up beam must pass on a force for each unit of length, called the **shear flow**.
          $$q = \frac{VQ}{I}$$
          Take $Q$ for the whole piece that the fasteners hold on. Over one spacing $s$, the force is $qs$, and it is shared by all the rows that hold that piece.

          If $q = 20$ N/mm, and two rows of nails can take 500 N for each nail, then $s = 1000/20 = 50$ mm.
    problems:
      - id: peak-shear-in-a-joist
        title: The largest shear stress in a joist
        skill: 1
        variants:
          - {w: 8, L: 3, b: 100, h: 240}
          - {w: 5, L: 2.4, b: 75, h: 200}
          - {w: 15, L: 3.2, b: 150, h: 300}
        let:
          V: w * L / 2
          s: 1500 * V / (b * h)
        prompt: |
          A rectangular timber joist, @{b} mm wide and @{h} mm deep, carries a uniform @{w} kN/m over a simple span of @{L} m. What is the largest transverse shear stress in it?
        number:
          answer: s
          significant: 3
          unit: MPa
          slips:
            - value: s / 1.5
              why: That is the average over the section. The stress is zero at the top and bottom, so the middle has more.
            - value: 2 * s
              why: That uses the whole load as the shear force. Each support carries half.
        verify: 'near(integrate(f(z) = answer * (1 - (2 * z / h)^2) * b, -h / 2, h / 2), 500 * w * L)'
        steps:
          - title: Find the section with the most shear force
            text: |
              It is next to a support, where the shear equals the reaction.
              $$V = \frac{@{w} \times @{L}}{2} = @{V}\ \text{kN}$$
          - title: Find the average stress on that section
            text: |
              The section has $@{b} \times @{h} = @{b * h}$ mm².
              $$\frac{@{1000 * V}}{@{b * h}} \approx @{sig(s / 1.5, 4)}\ \text{MPa}$$
          - title: Go from the average to the peak
            text: |
              In a rectangle, the stress follows a parabola whose peak, at mid-depth, is 1.5 times its average.
              $$1.5 \times @{sig(s / 1.5, 4)} \approx @{sig(s, 3)}\ \text{MPa}$$
        takeaway: A simple span's worst shear is at mid-depth near the supports, far from its worst bending stress.
      - id: top-glue-line
        title: Shear in the outer glue line
        skill: 1
        variants:
          - {n: 4, t: 40, b: 90, V: 12}
          - {n: 5, t: 40, b: 120, V: 18}
          - {n: 6, t: 30, b: 100, V: 21}
        let:
          h: n * t
          I: b * h^3 / 12
          Y: (h - t) / 2
          Q: b * t * Y
          s: 1000 * V * Q / (I * b)
        prompt: |
          A beam is a stack of @{n} identical boards glued face to face. Each is @{b} mm wide and @{t} mm thick, so the beam is @{h} mm deep. Where the vertical shear force is @{V} kN, what is the shear stress in the glue under the **top** board?
        choice:
          show: '@{sig(it, 3)} MPa'
          right: {value: s}
          wrong:
            - value: 1500 * V / (b * h)
              why: That is the stress at the neutral axis. Less area lies beyond this glue line.
            - value: s * (h / 2 - t) / Y
              why: That measures the arm in $Q$ to the glue line instead of to the top board's centroid.
            - value: s * b / t
              why: That divides by the board's thickness. The $t$ in the formula is the width of the glued surface.
        verify: 'I = integrate(g(z) = b * z^2, -n * t / 2, n * t / 2); near(answer * b, integrate(f(z) = 1000 * V * z / I * b, n * t / 2 - t, n * t / 2))'
        steps:
          - title: Find the first moment of the part that the glue holds
            text: |
              The top board's center is $@{h / 2} - @{t / 2} = @{Y}$ mm above the neutral axis.
              $$Q = @{b}(@{t})(@{Y}) = @{Q}\ \text{mm}^3$$
          - title: Find the whole section's moment of inertia
            text: |
              Glued together, the boards bend as one rectangle.
              $$I = \frac{@{b}(@{h})^3}{12} = @{sig(I, 4)}\ \text{mm}^4$$
          - title: Spread the sliding force over the glue's width
            text: |
              In $VQ/(It)$, the width is @{b} mm.
              $$\begin{aligned} \tau &= \frac{@{1000 * V}(@{Q})}{(@{sig(I, 4)})(@{b})} \\ &\approx @{sig(s, 3)}\ \text{MPa} \end{aligned}$$
        takeaway: The first moment uses the area beyond the cut and the distance to that area's own centroid.
      - id: nails-in-a-tee
        title: Nail spacing in a timber tee
        skill: 2
        variants:
          - {b: 150, t: 50, c: 75, I: 53.1, V: 2, F: 900}
          - {b: 200, t: 40, c: 80, I: 85.3, V: 2.4, F: 1100}
          - {b: 120, t: 40, c: 60, I: 21.8, V: 1.5, F: 700}
        let:
          Q: b * t * (c - t / 2)
          q: V * Q / (1000 * I)
        prompt: |
          A flange board, @{b} mm wide and @{t} mm thick, is fixed on top of a web by one row of nails. The tee's neutral axis is @{c} mm below its top, and $I = @{I} \times 10^6$ mm⁴. Each nail may carry @{F} N in shear. What is the largest nail spacing for a vertical shear force of @{V} kN?
        figures:
          - alt: A flat board lies on top of an upright one, and a nail passes down through it into the upright board.
            diagram: |
              rect @{-b / 2},0 @{b / 2},@{t} fill
              rect @{-t / 2},@{-b} @{t / 2},0 fill
              line 0,@{t} 0,-45 thick orange
              line @{-b / 2},@{t - c} @{b / 2},@{t - c} dashed gray
              dim @{b / 2},@{t - c} @{b / 2},@{t} "@{c} mm" right
              height 150
        number:
          answer: F / q
          significant: 3
          unit: mm
          slips:
            - value: F / q * (c - t / 2) / c
              why: That measures the arm in $Q$ to the top face instead of to the flange's center.
            - value: F / q * (c - t / 2) / (c - t)
              why: That measures the arm in $Q$ to the joint instead of to the flange's center.
        verify: 'dM = 1000 * V * answer; near(integrate(f(z) = dM * z / (1e6 * I) * b, c - t, c), F)'
        steps:
          - title: Find the first moment of the nailed piece
            text: |
              The flange's center is $@{c} - @{t / 2} = @{c - t / 2}$ mm from the neutral axis.
              $$Q = @{b}(@{t})(@{c - t / 2}) = @{Q}\ \text{mm}^3$$
          - title: Find the force on each millimeter of the joint
            text: |
              This is the shear flow, $VQ/I$.
              $$\begin{aligned} q &= \frac{@{1000 * V}(@{Q})}{@{I} \times 10^6} \\ &\approx @{sig(q, 4)}\ \text{N/mm} \end{aligned}$$
          - title: Find the length that one nail can serve
            text: |
              Each nail collects the flow from one spacing.
              $$s = \frac{@{F}}{@{sig(q, 4)}} \approx @{sig(F / q, 3)}\ \text{mm}$$
        takeaway: Fastener spacing is capacity over shear flow, so fasteners crowd together where the shear force is high.
      - id: web-of-an-i-beam
        title: Peak shear in an I-beam's web
        skill: 1
        kind: chain
        variants:
          - {b: 150, f: 20, h: 200, t: 10, V: 120}
          - {b: 200, f: 20, h: 300, t: 12, V: 250}
          - {b: 120, f: 16, h: 160, t: 8, V: 90}
        let:
          H: h + 2 * f
          I: (b * H^3 - (b - t) * h^3) / 12
          Qf: b * f * (h + f) / 2
          Qw: t * h^2 / 8
          s: 1000 * V * (Qf + Qw) / (I * t)
        prompt: |
          An I-beam has two flanges, each @{b} mm by @{f} mm. Its web is @{t} mm thick and @{h} mm deep between them. By the shear formula, what is the largest shear stress under a vertical shear force of @{V} kN?
        figures:
          - alt: A symmetric I-section has flanges @{b} mm wide, with @{h} mm of web between them.
            diagram: |
              rect @{-b / 2},@{h / 2} @{b / 2},@{H / 2} fill
              rect @{-b / 2},@{-H / 2} @{b / 2},@{-h / 2} fill
              rect @{-t / 2},@{-h / 2} @{t / 2},@{h / 2} fill
              dim @{-b / 2},@{H / 2} @{b / 2},@{H / 2} "@{b} mm" above
              dim @{b / 2},@{-h / 2} @{b / 2},@{h / 2} "@{h} mm" right
              height 170
        number:
          answer: s
          significant: 3
          unit: MPa
          slips:
            - value: s * Qf / (Qf + Qw)
              why: That is the stress at the top of the web. At the neutral axis, $Q$ includes half of the web too.
            - value: s * t / b
              why: That divides by the flange width, but the cut at the neutral axis passes through the web.
            - value: 1500 * V / (2 * b * f + t * h)
              why: The rule of 1.5 times the average holds only for a rectangle.
        verify: 'm(p) = integrate(u(z) = t * z^p, 0, h / 2) + integrate(v(z) = b * z^p, h / 2, h / 2 + f); near(answer * t * 2 * m(2), 1000 * V * m(1))'
        steps:
          - title: Find the moment of inertia
            text: |
              Take the @{b} by @{H} mm outline, and remove the two spaces beside the web.
              $$\begin{aligned} I &= \frac{@{b}(@{H})^3 - @{b - t}(@{h})^3}{12} \\ &\approx @{sig(I, 4)}\ \text{mm}^4 \end{aligned}$$
          - title: Find the first moment at the neutral axis
            text: |
              Above the axis are one flange, centered at @{(h + f) / 2} mm, and half of the web, centered at @{h / 4} mm.
              $$\begin{aligned} Q &= @{b * f}(@{(h + f) / 2}) + @{t * h / 2}(@{h / 4}) \\ &= @{Qf + Qw}\ \text{mm}^3 \end{aligned}$$
          - title: Use the width at that level
            text: |
              Here $Q$ is greatest and the section is at its narrowest.
              $$\begin{aligned} \tau &= \frac{@{1000 * V}(@{Qf + Qw})}{(@{sig(I, 4)})(@{t})} \\ &\approx @{sig(s, 3)}\ \text{MPa} \end{aligned}$$
          - title: Check with the web alone
            text: |
              Spreading all of the shear evenly over the web gives about @{sig(1000 * V / (t * h), 3)} MPa, which is close, as it should be for a thin web.
        takeaway: An I-beam's flanges carry most of the moment, while its web carries most of the shear.
      - id: screwed-box-beam
        title: The shear that a box beam's screws allow
        skill: 2
        kind: chain
        variants:
          - {b: 160, H: 240, t: 30, s: 80, F: 1200}
          - {b: 120, H: 200, t: 20, s: 100, F: 900}
          - {b: 200, H: 300, t: 40, s: 75, F: 1500}
        let:
          I: (b * H^3 - (b - 2 * t) * (H - 2 * t)^3) / 12
          Q: b * t * (H - t) / 2
          V: 2 * F / s * I / Q / 1000
        prompt: |
          A box beam, @{b} mm wide and @{H} mm deep overall, is made of boards @{t} mm thick. Its full-width top and bottom boards are screwed to both side boards, with screws every @{s} mm along each joint. Each screw may carry @{F} N in shear. What vertical shear force do the screws allow?
        figures:
          - alt: Two side boards stand between a top board and a bottom board. A vertical screw crosses the joint at each of the four corners.
            diagram: |
              rect 0,0 @{b},@{t} fill
              rect 0,@{H - t} @{b},@{H} fill
              rect 0,@{t} @{t},@{H - t} fill
              rect @{b - t},@{t} @{b},@{H - t} fill
              line @{t / 2},0 @{t / 2},@{2.2 * t} thick orange
              line @{b - t / 2},0 @{b - t / 2},@{2.2 * t} thick orange
              line @{t / 2},@{H} @{t / 2},@{H - 2.2 * t} thick orange
              line @{b - t / 2},@{H} @{b - t / 2},@{H - 2.2 * t} thick orange
              dim 0,0 @{b},0 "@{b} mm" below
              dim @{b},0 @{b},@{H} "@{H} mm" right
              height 180
        number:
          answer: V
          significant: 3
          unit: kN
          slips:
            - value: V / 2
              why: That makes one row of screws hold the whole top board. Two rows share its shear flow.
            - value: V * Q / (Q + t * (H / 2 - t)^2)
              why: That uses $Q$ for half of the section. The screws hold only the top board.
        verify: 'I = 2 * (integrate(u(z) = 2 * t * z^2, 0, H / 2 - t) + integrate(v(z) = b * z^2, H / 2 - t, H / 2)); near(integrate(f(z) = 1000 * answer * s * z / I * b / 2, H / 2 - t, H / 2), F)'
        steps:
          - title: Find the flow that the screws can pass to one board
            text: |
              In each spacing, two screws hold the top board.
              $$q = \frac{2(@{F})}{@{s}} = @{2 * F / s}\ \text{N/mm}$$
          - title: Find that board's first moment
            text: |
              Its center is @{(H - t) / 2} mm above mid-depth.
              $$\begin{aligned} Q &= @{b}(@{t})(@{(H - t) / 2}) \\ &= @{Q}\ \text{mm}^3 \end{aligned}$$
          - title: Find the moment of inertia of the box
            text: |
              Subtract the opening from the outline.
              $$\begin{aligned} I &= \frac{@{b}(@{H})^3 - @{b - 2 * t}(@{H - 2 * t})^3}{12} \\ &\approx @{sig(I, 4)}\ \text{mm}^4 \end{aligned}$$
          - title: Solve for the shear force
            text: |
              Rearranging $q = VQ/I$ gives $V = qI/Q$.
              $$\frac{@{2 * F / s}(@{sig(I, 4)})}{@{Q}} \approx @{sig(1000 * V, 3)}\ \text{N}$$
              That is @{sig(V, 3)} kN.
        takeaway: Take the first moment of the piece that would slide, and share its flow among all the joints that hold it.
  - id: pressure-vessels
    title: Thin-Walled Pressure Vessels
    cards:
      - title: Two stresses in a cylinder
        text: |
          Take gauge pressure $p$, inside radius $r$ and a wall no thicker than about $r/10$. A lengthwise cut shows the **hoop** stress. A cut across a closed cylinder shows the **longitudinal** stress, as the force $p\pi r^2$ pulls on a ring of area $2\pi rt$.
          $$\sigma_h = \frac{pr}{t} \qquad \sigma_l = \frac{pr}{2t}$$
          A sphere has $pr/(2t)$ in every direction along its wall. The radial stress is far smaller, running from $-p$ inside to zero outside. An added axial force changes only $\sigma_l$.
        figures:
          - alt: A small square on the side of a horizontal tank is pulled along the tank by the longitudinal stress, and around it by a hoop stress twice as large.
            diagram: |
              line 0,2.4 7,2.4
              line 0,-2.4 7,-2.4
              arc 0,0 2.4 90..270
              arc 7,0 2.4 -90..90
              rect 3,-0.5 4,0.5 fill
              arrow 3.5,0.5 3.5,2.1 orange
              arrow 3.5,-0.5 3.5,-2.1 orange
              arrow 4,0 4.9,0 green
              arrow 3,0 2.1,0 green
              text 3.7,1.4 "σ_h" right orange
              text 5,0 "σ_l" right green
              height 120
      - title: Sizing the wall
        text: |
          Set the largest stress equal to the allowable stress, which is the yield strength over the factor of safety. A cylinder of radius 400 mm, holding 2 MPa at 100 MPa, needs
          $$t = \frac{2(400)}{100} = 8\ \text{mm}$$
          A seam is loaded by the stress that acts **across** it. A weld's efficiency multiplies the allowable stress, and any corrosion allowance is added to the thickness last. Under a depth $h$ of liquid, the pressure is $\rho g h$.
    problems:
      - id: stresses-in-an-air-receiver
        title: Four stresses in an air receiver
        skill: 3
        variants:
          - {p: 1.2, r: 500, t: 10, u: 8}
          - {p: 2, r: 360, t: 8, u: 6}
        prompt: |
          A closed tank of inside radius @{r} mm holds air at a gauge pressure of @{p} MPa. Its cylindrical shell is @{t} mm thick, and its hemispherical ends are @{u} mm thick. Using thin-wall theory away from the joints, match each stress to its magnitude.
        match:
          - left: Hoop, in the shell
            right: '@{p * r / t} MPa'
            why: Two strips of wall hold the pressure on a whole diameter, giving $pr/t$.
          - left: Longitudinal, in the shell
            right: '@{p * r / (2 * t)} MPa'
            why: The full ring of wall holds the pressure on one end, giving half of the hoop stress.
          - left: Along the wall of an end
            right: '@{p * r / (2 * u)} MPa'
            why: A hemisphere has $pr/(2t)$, with its own thinner wall.
          - left: Radial, on the inner face
            right: '@{p} MPa'
            why: The air presses directly on this face, so the stress there has the size of the pressure.
        verify: 'near(integrate(f(a) = p * r * sin(a), 0, pi) / (2 * t), p * r / t)'
        steps:
          - title: Cut the shell in both directions
            text: |
              A lengthwise cut gives the hoop stress.
              $$\sigma_h = \frac{@{p} \times @{r}}{@{t}} = @{p * r / t}\ \text{MPa}$$
              A cut across the tank gives half as much, @{p * r / (2 * t)} MPa.
          - title: Treat an end as part of a sphere
            text: |
              It curves both ways, so both directions help to hold the pressure.
              $$\sigma = \frac{@{p} \times @{r}}{2(@{u})} = @{p * r / (2 * u)}\ \text{MPa}$$
          - title: Look through the thickness
            text: |
              The inner face is compressed by just the @{p} MPa of the air. That is small enough for thin-wall theory to neglect.
        takeaway: A thin wall multiplies the pressure by its radius-to-thickness ratio, and double curvature halves the result.
      - id: spherical-gas-tank
        title: The wall of a spherical tank
        skill: 4
        variants:
          - {D: 6, p: 1.4, Y: 350, n: 2.5}
          - {D: 4, p: 2.2, Y: 300, n: 3}
          - {D: 10, p: 0.9, Y: 360, n: 2}
        let:
          s: Y / n
          t: 250 * p * D / s
        prompt: |
          A thin spherical tank with an inside diameter of @{D} m is to hold gas at a gauge pressure of @{p} MPa. Its steel yields at @{Y} MPa. What wall thickness gives a factor of safety of @{n} against yielding?
        choice:
          show: '@{sig(it, 3)} mm'
          right: {value: t}
          wrong:
            - value: 2 * t
              why: That comes from using a cylinder's hoop formula, or from putting the diameter in place of the radius.
            - value: t / n
              why: That wall would be at its yield strength, with no factor of safety.
            - value: t / n^2
              why: That multiplies the yield strength by the factor of safety instead of dividing by it.
        verify: 'r = 500 * D; near(integrate(f(a) = p * cos(a) * 2 * pi * r^2 * sin(a), 0, pi / 2), Y / n * 2 * pi * r * answer)'
        steps:
          - title: Find the stress that the wall may carry
            text: |
              Dividing the yield strength by the factor gives $@{Y}/@{n} = @{s}$ MPa.
          - title: Balance one half of the sphere
            text: |
              The pressure on the circle $\pi r^2$ is held by the ring $2\pi rt$, so $t = pr/(2\sigma)$. The radius is @{500 * D} mm.
              $$t = \frac{@{p} \times @{500 * D}}{2(@{s})} = @{sig(t, 3)}\ \text{mm}$$
          - title: Confirm that the wall is thin
            text: |
              The ratio $r/t$ is about @{fix(500 * D / t, 0)}, far above the usual limit of 10.
        takeaway: A sphere needs half the wall of a cylinder with the same radius, pressure and allowable stress.
      - id: bottom-of-a-water-tank
        title: The lowest plates of a water tank
        skill: 4
        kind: chain
        variants:
          - {H: 18, D: 20, s: 140, k: 0.85, c: 2}
          - {H: 12, D: 16, s: 120, k: 0.7, c: 1.5}
          - {H: 15, D: 30, s: 150, k: 0.8, c: 3}
        let:
          p: 0.00981 * H
          t: p * 500 * D / (s * k)
        prompt: |
          An open upright cylindrical tank, @{D} m in inside diameter, holds water @{H} m deep. The water weighs 9.81 kN/m³. The plate's allowable stress is @{s} MPa, the vertical welds have an efficiency of @{k}, and @{c} mm is to be added for corrosion. Ignoring restraint from the floor, how thick must the wall be at the bottom?
        number:
          answer: t + c
          decimals: 1
          unit: mm
          slips:
            - value: t / 2 + c
              why: That uses the average pressure, or $pr/(2t)$. The bottom ring carries hoop stress from the full depth.
            - value: t * k + c
              why: That treats the welds as being as strong as the plate.
            - value: t
              why: That is the thickness that must remain after corrosion.
        verify: 'near(2 * (answer - c) * s * k, integrate(f(a) = 9.81 * H * D / 2 * sin(a), 0, pi))'
        steps:
          - title: Find the pressure at the bottom
            text: |
              It comes from the full depth of water.
              $$p = 9.81 \times @{H} \approx @{sig(1000 * p, 4)}\ \text{kPa}$$
          - title: Find the hoop stress that the welds allow
            text: |
              Hoop stress pulls across the vertical welds, so it is limited to $@{k} \times @{s} = @{k * s}$ MPa.
          - title: Size the wall, and add the allowance
            text: |
              Use $t = pr/\sigma$, with the pressure in MPa and the radius in mm.
              $$\frac{@{sig(p, 4)} \times @{500 * D}}{@{k * s}} \approx @{fix(t, 2)}\ \text{mm}$$
              Another @{c} mm for corrosion makes @{fix(t + c, 1)} mm.
        takeaway: Size a wall for the weld's reduced strength, and only then add the metal that corrosion will take.
      - id: two-kinds-of-seam
        title: A tank limited by its seams
        skill: 3
        kind: chain
        variants:
          - {r: 600, t: 12, a: 110, b: 45}
          - {r: 400, t: 6, a: 100, b: 65}
          - {r: 750, t: 15, a: 130, b: 55}
        let:
          p1: a * t / r
          p2: 2 * b * t / r
        prompt: |
          A closed thin cylinder has an inside radius of @{r} mm and a wall @{t} mm thick. The tensile stress across its lengthwise seam must not exceed @{a} MPa, and across its girth seam, @{b} MPa. What is the highest gauge pressure that the seams allow?
        figures:
          - alt: A horizontal tank has a lengthwise seam that runs along it and a girth seam that runs around it.
            diagram: |
              line 0,1.6 7,1.6
              line 0,-1.6 7,-1.6
              arc 0,0 1.6 90..270
              arc 7,0 1.6 -90..90
              line 0,-0.3 7,-0.3 dashed orange
              curve 5,1.6 5.4,0 5,-1.6 dashed green
              text 2.2,0.3 "lengthwise" orange
              text 5,2.1 "girth" green
              height 120
        number:
          answer: min(p1, p2)
          decimals: 2
          unit: MPa
          slips:
            - value: b * t / r
              why: That pairs the hoop stress with the girth seam. Hoop stress runs along that seam and does not open it.
            - value: max(p1, p2)
              why: That is the limit for one seam, but the other is overstressed at a lower pressure.
        verify: 'hoop = integrate(f(q) = answer * r * sin(q), 0, pi) / (2 * t); ax = answer * pi * r^2 / (2 * pi * r * t); near(max(hoop / a, ax / b), 1)'
        steps:
          - title: Decide which stress pulls each seam apart
            text: |
              A seam is opened by the stress at right angles to it. That is the hoop stress for the lengthwise seam, and the longitudinal stress for the girth seam.
          - title: Find the pressure that each seam allows
            text: |
              Solve $pr/t$ for the lengthwise seam, and $pr/(2t)$ for the girth seam.
              $$p_1 = \frac{@{a}(@{t})}{@{r}} = @{p1}\ \text{MPa}$$
              $$p_2 = \frac{2(@{b})(@{t})}{@{r}} = @{p2}\ \text{MPa}$$
          - title: Respect both seams
            text: |
              The @{p1 < p2 ? "lengthwise" : "girth"} seam reaches its limit first, at @{fix(min(p1, p2), 2)} MPa.
        takeaway: A lengthwise seam carries the hoop stress, so it needs twice the strength of a girth seam.
      - id: squeezed-pressurized-tube
        title: A pressurized tube in a press
        skill: 3
        kind: chain
        variants:
          - {r: 50, t: 2, p: 3}
          - {r: 80, t: 4, p: 2.5}
          - {r: 40, t: 2.5, p: 4}
        let:
          h: p * r / t
          A: 2 * pi * r * t
          F: 1.5 * h * A / 1000
        prompt: |
          A thin tube with closed ends has a radius of @{r} mm and a wall @{t} mm thick, and holds a gauge pressure of @{p} MPa. A press pushes on its ends, and it does not buckle. What force makes the wall's axial stress a compression as large as its hoop tension? Take the wall's area as $2\pi rt$.
        number:
          answer: F
          significant: 3
          unit: kN
          slips:
            - value: F * 2 / 3
              why: That forgets the axial tension from the pressure on the closed ends, which the press must cancel first.
            - value: F / 3
              why: That only brings the axial stress to zero.
        verify: 'near((p * pi * r^2 - 1000 * answer) / (2 * pi * r * t), -integrate(f(q) = p * r * sin(q), 0, pi) / (2 * t))'
        steps:
          - title: Find the stresses from the pressure alone
            text: |
              The hoop stress is
              $$\sigma_h = \frac{@{p} \times @{r}}{@{t}} = @{h}\ \text{MPa}$$
              The closed ends add an axial tension of half that, @{h / 2} MPa.
          - title: Find the change that the press must make
            text: |
              The press leaves the hoop stress alone. It has to take the axial stress from $+@{h / 2}$ MPa to $-@{h}$ MPa, a drop of @{1.5 * h} MPa.
          - title: Turn that change into a force
            text: |
              It acts on the ring of wall, whose area is @{sig(A, 4)} mm².
              $$@{1.5 * h} \times @{sig(A, 4)} \approx @{sig(1000 * F, 3)}\ \text{N}$$
              That is @{sig(F, 3)} kN.
        takeaway: An outside axial force adds to a cylinder's longitudinal stress and leaves its hoop stress unchanged.
  - id: combined-loads
    title: Combined Loads
    cards:
      - title: An off-center force also bends
        text: |
          Move an axial force $P$ to the section's centroid, and add the moment $M = Pe$ that it had there. In a short elastic member, the two normal stresses add.
          $$\sigma = \frac{N}{A} \pm \frac{Mc}{I}$$
          On the side nearest the load, bending has the same sign as the axial stress. A uniform −10 MPa with ±15 MPa of bending gives −25 MPa there, and +5 MPa on the far side.

          A rectangle has $I/c = bh^2/6$, with $h$ along the offset, and a tube has $I = \pi(D^4 - d^4)/64$.
        figures:
          - alt: A post with an off-center load is equivalent to the same post with a centered load and a clockwise moment.
            diagram: |
              rect 0,0 3,2.2 fill
              line 1.5,0 1.5,3 dashed gray
              arrow 2.5,3.8 2.5,2.2 "P" red
              text 4.5,1.1 "="
              rect 6,0 9,2.2 fill
              arrow 7.5,3.8 7.5,2.2 "P" red
              moment 7.5,1.1 cw
              text 9.1,1.1 "Pe" right
              height 130
      - title: Take one load at a time
        text: |
          On a round shaft of diameter $d$ with a vertical load, each internal action has its own pattern.

          | Action | Peak | Where |
          |---|---|---|
          | Moment | $32M/(\pi d^3)$ | Top, bottom |
          | Torque | $16T/(\pi d^3)$ | All around |
          | Shear | $4V/(3A)$ | Mid-height |

          The moment gives normal stress, which is zero at mid-height. The shear force gives no stress at the top or bottom. At the sides, both shear stresses are vertical, so 20 MPa from torque and 3 MPa from shear make 23 MPa on one side and 17 MPa on the other.
    problems:
      - id: far-face-of-a-post
        title: The far face of an off-center post
        skill: 5
        variants:
          - {P: 120, b: 100, h: 200, u: 60}
          - {P: 90, b: 120, h: 150, u: 15}
          - {P: 240, b: 160, h: 300, u: 80}
        let:
          a: 1000 * P / (b * h)
          m: 6000 * P * u / (b * h^2)
        prompt: |
          A short elastic post has a section of @{h} mm by @{b} mm. A compressive load of @{P} kN acts @{u} mm from the center, along the centerline that is parallel to the @{h} mm sides. What is the normal stress at face $A$, the farthest from the load? Tension is positive.
        figures:
          - alt: A post is seen across its @{h} mm width. The load presses down to the right of the centerline, and face A is on the left.
            diagram: |
              ground -3,0 3,0
              rect -2,0 2,4.5 fill
              line 0,0 0,5.5 dashed gray
              arrow @{4 * u / h},6.3 @{4 * u / h},4.5 "@{P} kN" red
              text -2.1,2 "A" left
              dim -2,0 2,0 "@{h} mm" below offset=22
              height 190
        number:
          answer: m - a
          decimals: 2
          unit: MPa
          slips:
            - value: -a - m
              why: That is the stress on the face nearest the load, where both parts are compressive.
            - value: m
              why: That is the bending part alone. The whole section is also compressed by the load.
            - value: m * h / b - a
              why: That bends the post about the wrong axis. The dimension along the offset is the one that is squared.
        verify: 'o = -2000 * P / (b * h) - answer; near(integrate(f(z) = (answer + (o - answer) * (z / h + 0.5)) * z * b, -h / 2, h / 2), -1000 * P * u)'
        steps:
          - title: Move the load to the centroid
            text: |
              There it causes a uniform compression.
              $$\frac{-@{1000 * P}}{@{b}(@{h})} = @{-a}\ \text{MPa}$$
          - title: Account for the moment that was left behind
            text: |
              The moment $Pe$ acts on a section modulus of $bh^2/6$, with $h = @{h}$ mm along the offset.
              $$\frac{6(@{1000 * P})(@{u})}{@{b}(@{h})^2} = @{m}\ \text{MPa}$$
          - title: Combine the two on the far face
            text: |
              Bending stretches the side away from the load.
              $$\sigma_A = @{-a} + @{m} = @{m - a}\ \text{MPa}$$
              @{m > a ? "This face is in tension, although the load is a push" : "The offset is too small to put this face into tension"}.
        takeaway: A push outside the middle third of a rectangle puts the far face into tension.
      - id: top-of-a-loaded-shaft
        title: Stresses on top of a loaded shaft
        skill: 6
        variants:
          - {d: 40, P: 3, L: 150, T: 500}
          - {d: 30, P: 2, L: 120, T: 180}
          - {d: 50, P: 5, L: 200, T: 1200}
        let:
          s: 32000 * P * L / (pi * d^3)
          t: 16000 * T / (pi * d^3)
          v: 16000 * P / (3 * pi * d^2)
        prompt: |
          A horizontal solid shaft of diameter @{d} mm is fixed at one end. Its free end carries a downward force of @{P} kN and a torque of @{T} N·m. On the cross section @{L} mm from the free end, what are the stresses at the **top**, in MPa? Tension is positive, and $\tau$ is a magnitude.
        choice:
          show: '$\sigma = @{sig(it[1], 3)}$, $\tau = @{sig(it[2], 3)}$'
          right: {value: '[s, t]'}
          wrong:
            - value: '[s, t + v]'
              why: That adds the peak transverse shear, which acts at mid-height and is zero at the top.
            - value: '[-s, t]'
              why: That is the state at the bottom. A drooping cantilever is stretched on top.
            - value: '[s / 2, t]'
              why: That uses the polar moment for bending too. The bending value $I$ is half of $J$.
        verify: 'c = d / 2; near(integrate(f(a) = answer[1] * 2 * c^3 * sin(a)^2 * cos(a)^2, -pi / 2, pi / 2), 1000 * P * L) and near(integrate(g(r) = answer[2] * r / c * 2 * pi * r^2, 0, c), 1000 * T)'
        steps:
          - title: List the actions on the section
            text: |
              It carries the torque, a shear force of @{P} kN, and a hogging moment of $@{P} \times @{L} = @{P * L}$ N·m.
          - title: Find the normal stress at the top
            text: |
              Only the moment causes normal stress, and it stretches the top.
              $$\sigma = \frac{32(@{1000 * P * L})}{\pi (@{d})^3} \approx @{sig(s, 3)}\ \text{MPa}$$
          - title: Find the shear stress there
            text: |
              No area lies above the top, so $Q = 0$ and the shear force adds nothing. Only the torque is left.
              $$\tau = \frac{16(@{1000 * T})}{\pi (@{d})^3} \approx @{sig(t, 3)}\ \text{MPa}$$
        takeaway: Where bending stress peaks, transverse shear is zero, but torsional shear is still at full strength.
      - id: no-tension-in-a-hollow-pier
        title: Keeping a hollow pier free of tension
        skill: 5
        kind: chain
        variants:
          - {D: 800, d: 600}
          - {D: 1000, d: 600}
          - {D: 600, d: 300}
        let:
          u: (D^2 + d^2) / (8 * D)
        prompt: |
          A short round hollow pier has an outside diameter of @{D} mm and an inside diameter of @{d} mm. Treat it as linear elastic and weightless. How far from its axis can a vertical compressive load act without causing tension anywhere?
        number:
          answer: u
          significant: 3
          unit: mm
          slips:
            - value: D / 8
              why: That is the limit for a solid circle. A hollow section has more bending resistance for its area.
            - value: D / 6
              why: That is the middle-third rule, which belongs to a rectangle.
        verify: 'A = integrate(f(r) = 2 * pi * r, d / 2, D / 2); M = integrate(g(r) = pi * r^3 / (D / 2), d / 2, D / 2); near(answer, M / A)'
        steps:
          - title: State the condition at the edge farthest from the load
            text: |
              At the limit, bending tension just cancels the uniform compression, and the load drops out.
              $$\frac{Pec}{I} = \frac{P}{A} \quad\Rightarrow\quad e = \frac{I}{Ac}$$
          - title: Simplify the ratio for a ring
            text: |
              Since $D^4 - d^4 = (D^2 - d^2)(D^2 + d^2)$, dividing $I$ by $A$ leaves
              $$\frac{I}{A} = \frac{D^2 + d^2}{16}$$
          - title: Divide by the outer radius
            text: |
              With $c = D/2$,
              $$e = \frac{@{D}^2 + @{d}^2}{8(@{D})} \approx @{sig(u, 3)}\ \text{mm}$$
        takeaway: The offset at which tension begins is the section modulus over the area, whatever the size of the load.
      - id: strap-cut-on-one-side
        title: A strap with one edge cut away
        skill: 5
        kind: chain
        variants:
          - {w: 60, n: 20, t: 10, P: 24}
          - {w: 100, n: 20, t: 8, P: 32}
          - {w: 80, n: 30, t: 12, P: 30}
        let:
          h: w - n
          a: 1000 * P / (h * t)
          m: 3000 * P * n / (t * h^2)
        prompt: |
          A strap @{w} mm wide and @{t} mm thick is pulled by @{P} kN along its original centerline. A long recess @{n} mm deep is cut into **one** edge. Ignoring stress concentrations and deflection, what is the largest elastic tensile stress in the reduced part?
        figures:
          - alt: A strap has a long recess in its top edge. The pulls at its ends lie on the centerline of the full width.
            diagram: |
              polygon 0,0 8,0 8,2.4 6,2.4 5.5,@{2.4 * h / w} 2.5,@{2.4 * h / w} 2,2.4 0,2.4 fill
              line 0,1.2 8,1.2 dashed gray
              arrow 0,1.2 -1.3,1.2 "P" red
              arrow 8,1.2 9.3,1.2 "P" red
              height 90
        number:
          answer: a + m
          significant: 3
          unit: MPa
          slips:
            - value: a
              why: That is only the average on the reduced area. The pull misses that section's centroid, so it bends it too.
            - value: a + 2 * m
              why: That takes the offset as the full depth of the recess. The centroid moves by half of it.
        verify: 'h = w - n; o = 2000 * P / (h * t) - answer; near(integrate(f(z) = (o + (answer - o) * z / h) * z * t, 0, h), 1000 * P * w / 2)'
        steps:
          - title: Compare the load's line with the reduced section's center
            text: |
              From the uncut edge, the load is at @{w / 2} mm. The remaining @{h} mm of width is centered at @{h / 2} mm, so the offset is $e = @{n / 2}$ mm.
          - title: Find the axial and bending parts
            text: |
              Both act on the reduced section, as $P/A$ and $6Pe/(th^2)$.
              $$\frac{@{1000 * P}}{@{t}(@{h})} = @{a}\ \text{MPa}$$
              $$\frac{6(@{1000 * P})(@{n / 2})}{@{t}(@{h})^2} = @{m}\ \text{MPa}$$
          - title: Add them on the edge nearest the load's line
            text: |
              That edge is the floor of the recess.
              $$\sigma = @{a} + @{m} = @{a + m}\ \text{MPa}$$
        takeaway: Removing material from one side shifts the centroid, which turns a centered load into an eccentric one.
      - id: side-of-a-crank-shaft
        title: Shear on the side of a crank's shaft
        skill: 6
        kind: chain
        variants:
          - {d: 40, a: 100, L: 150, P: 6}
          - {d: 30, a: 80, L: 140, P: 2.5}
          - {d: 50, a: 120, L: 180, P: 9}
        let:
          t: 16000 * P * a / (pi * d^3)
          A: pi * d^2 / 4
          v: 4000 * P / (3 * A)
        prompt: |
          This horizontal crank is seen from above. Its solid round shaft $AB$, of diameter @{d} mm, is fixed at $A$. A force of @{P} kN acts vertically downward at $C$. By elementary beam and torsion theory, what is the largest shear stress acting **on a cross section** of $AB$?
        figures:
          - alt: In plan view, shaft AB runs @{L} mm out from a wall. Arm BC is @{a} mm long and at right angles to it. The force at C points into the page.
            diagram: |
              ground 0,-1 0,1 left
              beam 0,0 6,0 6,3.2
              text 0.5,0.6 "A"
              text 5.4,0.6 "B"
              text 6,4.3 "C"
              field 6,3.6 into
              text 5.5,3.6 "@{P} kN" left red
              dim 0,0 6,0 "@{L} mm" below offset=36
              dim 6,0 6,3.6 "@{a} mm" right offset=22
              height 180
        number:
          answer: t + v
          significant: 3
          unit: MPa
          slips:
            - value: t
              why: That is the torsional stress alone, as at the top. On one side, the transverse shear adds to it.
            - value: t * L / a + v
              why: That finds the torque from the shaft's length. That arm gives the bending moment, while $BC$ gives the torque.
            - value: t + 0.75 * v
              why: That adds the average transverse shear. At mid-height of a circle, it is a third larger.
        verify: 'c = d / 2; J = integrate(f(r) = 2 * pi * r^3, 0, c); Q = integrate(g(q) = 2 * c^3 * sin(q) * cos(q)^2, 0, pi / 2); near(answer, 1000 * P * (a * c / J + Q / (J / 2 * d)))'
        steps:
          - title: Move the force to the shaft's axis
            text: |
              At $B$, it becomes a shear force of @{P} kN and a torque of $@{P} \times @{a} = @{P * a}$ N·m. The bending moment in $AB$ causes only normal stress on a cross section.
          - title: Find the stress from the torque
            text: |
              It has this size all around the surface.
              $$\frac{16(@{1000 * P * a})}{\pi (@{d})^3} \approx @{sig(t, 4)}\ \text{MPa}$$
          - title: Find the stress from the shear force
            text: |
              It peaks at mid-height, at $4V/(3A)$.
              $$\frac{4(@{1000 * P})}{3(@{sig(A, 5)})} \approx @{sig(v, 3)}\ \text{MPa}$$
          - title: Find where the two point the same way
            text: |
              At mid-height both are vertical, and on the side toward $C$ they agree.
              $$@{sig(t, 4)} + @{sig(v, 3)} \approx @{sig(t + v, 3)}\ \text{MPa}$$
        takeaway: Torsional and transverse shear add on one side of a shaft and subtract on the other.
