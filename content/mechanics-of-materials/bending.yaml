skills:
  - Use shear and moment diagrams to find a beam's critical section
  - Find a section's neutral axis and moment of inertia
  - Find bending stress with the flexure formula
  - Choose a beam from the section modulus that it needs
  - Find stresses in a composite beam with a transformed section
  - Combine the stresses from bending about two axes
lessons:
  - id: moments-and-sections
    title: Critical Moments and Sections
    cards:
      - title: Moment peaks where shear changes sign
        text: |
          Call a **sagging** moment positive and a **hogging** one negative. Moving to the right, the shear $V$ rises at upward forces and falls under downward loads. The moment changes by the area under the shear diagram, since $dM/dx = V$.

          So check every place where $V$ crosses zero, including supports, as well as any fixed end or applied couple. On this 4 m span under 5 kN/m, the shear falls from 10 kN to zero in 2 m. The peak moment is $\tfrac12(10)(2) = 10$ kN·m.
        figures:
          - alt: Shear falls in a straight line from 10 kN to minus 10 kN over 4 m. The triangle before its zero at 2 m is shaded.
            plot: |
              x 0..4 "x (m)" step=1
              y -10..10 "V (kN)" step=5
              axes height=120
              shade 10 - 5*x on=0..2
              line 0,10 4,-10
      - title: The neutral axis is at the centroid
        text: |
          In elastic bending of one material, the unstressed **neutral axis** passes through the centroid. Split the section into rectangles, and measure each one's center from a common edge.
          $$\bar y = \frac{\sum A y}{\sum A}$$
          Each rectangle adds its own moment of inertia, plus a term for its distance $d$ from the neutral axis.
          $$I = \sum\left(\frac{bh^3}{12} + Ad^2\right)$$
          A plate 60 mm wide and 10 mm deep, centered 50 mm from the axis, adds only 5000 mm⁴ by the first term but 1,500,000 mm⁴ by the second.
    problems:
      - id: one-load-four-ways
        title: One load carried in four ways
        skill: 1
        variants:
          - {W: 12, L: 4}
          - {W: 20, L: 6}
        prompt: |
          A light beam @{L} m long carries a total load of @{W} kN. Match each arrangement to the magnitude of its largest bending moment.
        match:
          - left: Simple span, load at the middle
            right: '@{W * L / 4} kN·m'
            why: Half of the load acts at each support, half a span from the middle.
          - left: Simple span, load spread evenly
            right: '@{W * L / 8} kN·m'
            why: The shear tapers to zero at midspan, so its area is half of that for a central load.
          - left: Cantilever, load at the tip
            right: '@{W * L} kN·m'
            why: The whole load acts a full length from the wall.
          - left: Cantilever, load spread evenly
            right: '@{W * L / 2} kN·m'
            why: The load's resultant acts half a length from the wall.
        verify: 'near(integrate(f(z) = W / 2 - W * z / L, 0, L / 2), W * L / 8) and near(integrate(g(z) = W / L * z, 0, L), W * L / 2)'
        steps:
          - title: Find the critical section for each kind of support
            text: |
              A cantilever's moment grows all the way to the wall. A symmetric simple span's moment peaks at the middle, where the shear changes sign.
          - title: Take moments about the cantilever's wall
            text: |
              A tip load gives $@{W} \times @{L} = @{W * L}$ kN·m. A spread load has half the lever arm, and gives @{W * L / 2} kN·m.
          - title: Find the shear area up to midspan
            text: |
              Each reaction is @{W / 2} kN. With a central load, the shear stays at that value for @{L / 2} m, giving @{W * L / 4} kN·m. With a spread load, the rectangle becomes a triangle, giving @{W * L / 8} kN·m.
        takeaway: How a load is placed and supported can change its bending moment eightfold.
      - id: neutral-axis-of-a-channel
        title: The neutral axis of a channel
        skill: 2
        variants:
          - {b: 160, h: 100, t: 20}
          - {b: 120, h: 70, t: 10}
          - {b: 200, h: 170, t: 20}
        let:
          A1: b * t
          A2: 2 * t * (h - t)
          y2: (h + t) / 2
          Y: (A1 * t / 2 + A2 * y2) / (A1 + A2)
        prompt: |
          A channel of one material has the overall dimensions shown. Its base and both legs are @{t} mm thick. It bends elastically about a horizontal axis. How far is the neutral axis above the bottom face?
        figures:
          - alt: A U-shaped section opens upward. It is @{b} mm wide and @{h} mm high overall.
            diagram: |
              polygon 0,0 @{b},0 @{b},@{h} @{b - t},@{h} @{b - t},@{t} @{t},@{t} @{t},@{h} 0,@{h} fill
              dim 0,0 @{b},0 "@{b} mm" below
              dim @{b},0 @{b},@{h} "@{h} mm" right
              height 150
        number:
          answer: Y
          decimals: 1
          unit: mm
          slips:
            - value: h / 2
              why: That is mid-height, but more of the area lies near the bottom.
            - value: (A1 * t / 2 + A2 * (h - t) / 2) / (A1 + A2)
              why: That measures the legs' centers from the top of the base. Every center must be measured from the same line.
            - value: (A1 * t / 2 + A2 * y2 / 2) / (A1 + A2 / 2)
              why: That counts only one of the two legs.
        verify: 'near(integrate(f(z) = b * (answer - z), 0, t), integrate(g(z) = 2 * t * (z - answer), t, h))'
        steps:
          - title: Split the section into rectangles
            text: |
              The full-width base has $@{b} \times @{t} = @{A1}$ mm². The two legs stand @{h - t} mm above it, and together have @{A2} mm².
          - title: Locate each center from the bottom face
            text: |
              The base's center is at @{t / 2} mm. The legs start on top of the base, so theirs is at $@{t} + @{(h - t) / 2} = @{y2}$ mm.
          - title: Weight the heights by their areas
            text: |
              Tension and compression balance only if the axis passes through this centroid.
              $$\begin{aligned} \bar y &= \frac{@{A1}(@{t / 2}) + @{A2}(@{y2})}{@{A1 + A2}} \\ &= @{fix(Y, 1)}\ \text{mm} \end{aligned}$$
        takeaway: The neutral axis shifts toward the side of the section that holds more area.
      - id: partly-loaded-span
        title: Peak moment under a partial load
        skill: 1
        kind: chain
        variants:
          - {w: 12, a: 4, L: 6}
          - {w: 8, a: 6, L: 10}
          - {w: 20, a: 3, L: 5}
        let:
          R: w * a * (L - a / 2) / L
          X: R / w
          M: R * X / 2
        prompt: |
          A simply supported beam spans @{L} m. It carries @{w} kN/m over the first @{a} m from $A$, and no other load. What is the largest bending moment?
        figures:
          - alt: A beam has a pin at A and a roller at B. A uniform load covers the @{a} m next to A, and the other @{L - a} m is unloaded.
            diagram: |
              beam 0,0 8,0
              pin 0,0 "A"
              roller 8,0 "B"
              load 0,0 @{8 * a / L},0 "@{w} kN/m"
              dim 0,0 @{8 * a / L},0 "@{a} m" below offset=40
              dim @{8 * a / L},0 8,0 "@{L - a} m" below offset=40
        number:
          answer: M
          significant: 3
          unit: kN·m
          slips:
            - value: R * L / 2 - w * L^2 / 8
              why: That is the moment at midspan. The load is not symmetric, so the peak lies nearer to $A$.
            - value: R * a / 2
              why: That treats the load as one force at its center, which gives the right reactions but too large a moment.
            - value: w * L^2 / 8
              why: That applies to a load over the whole span.
        verify: 'B = w * a^2 / (2 * L); m(z) = B * (L - z) - w * max(0, a - z)^2 / 2; near(answer, m(argmax(m, 0, L)))'
        steps:
          - title: Find the reaction at the loaded end
            text: |
              The load totals @{w * a} kN and is centered @{L - a / 2} m from $B$. Take moments about $B$.
              $$R_A = \frac{@{w * a} \times @{L - a / 2}}{@{L}} = @{R}\ \text{kN}$$
          - title: Find where the shear reaches zero
            text: |
              It starts at @{R} kN and loses @{w} kN in each meter.
              $$x = \frac{@{R}}{@{w}} \approx @{sig(X, 4)}\ \text{m}$$
            figures:
              - alt: The shear falls from @{R} kN through zero to @{R - w * a} kN at the end of the load, and then stays constant.
                plot: |
                  x 0..@{L} "x (m)" step=1
                  y -20..50 "V (kN)" step=10
                  axes height=140
                  shade @{R} - @{w}*x on=0..@{X}
                  line 0,@{R} @{a},@{R - w * a} @{L},@{R - w * a}
          - title: Take the area of the shear diagram up to there
            text: |
              The moment is zero at the pin, and grows by the area of the triangle.
              $$\tfrac12(@{R})(@{sig(X, 4)}) \approx @{sig(M, 3)}\ \text{kN}\cdot\text{m}$$
        takeaway: Use a distributed load's resultant for the reactions, and then return to the real load to find where the shear is zero.
      - id: inertia-of-a-tee
        title: The moment of inertia of a tee
        skill: 2
        kind: chain
        variants:
          - {b: 120, t: 20, h: 120, w: 20}
          - {b: 150, t: 40, h: 160, w: 25}
          - {b: 100, t: 30, h: 150, w: 20}
        let:
          A1: b * t
          A2: w * h
          y2: t + h / 2
          Y: (A1 * t / 2 + A2 * y2) / (A1 + A2)
          I1: b * t^3 / 12 + A1 * (Y - t / 2)^2
          I2: w * h^3 / 12 + A2 * (y2 - Y)^2
        prompt: |
          A tee has a flange @{b} mm wide and @{t} mm thick. Its stem is @{w} mm thick and extends @{h} mm below the flange. What is its moment of inertia about the horizontal neutral axis, in millions of mm⁴?
        figures:
          - alt: A T-shaped section has its flange on top and its stem centered below.
            diagram: |
              polygon @{-w / 2},0 @{w / 2},0 @{w / 2},@{h} @{b / 2},@{h} @{b / 2},@{h + t} @{-b / 2},@{h + t} @{-b / 2},@{h} @{-w / 2},@{h} fill
              dim @{-b / 2},@{h + t} @{b / 2},@{h + t} "@{b} mm" above
              dim @{b / 2},0 @{b / 2},@{h} "@{h} mm" right
              height 170
        number:
          answer: (I1 + I2) / 1e6
          significant: 3
          unit: × 10⁶ mm⁴
          slips:
            - value: (b * t^3 + w * h^3) / 12e6
              why: That adds the rectangles' values about their own centers, without moving them to the neutral axis.
            - value: (I1 + I2 + (A1 + A2) * ((h + t) / 2 - Y)^2) / 1e6
              why: That is the value about mid-height. The flange draws the neutral axis above that level.
        verify: 'J(c) = (b * ((t - c)^3 + c^3) + w * ((t + h - c)^3 - (t - c)^3)) / 3e6; near(answer, J(argmin(J, 0, t + h)))'
        steps:
          - title: Locate the centroid
            text: |
              The flange has @{A1} mm², centered @{t / 2} mm below the top. The stem has @{A2} mm², centered @{y2} mm below it.
              $$\begin{aligned} \bar y &= \frac{@{A1}(@{t / 2}) + @{A2}(@{y2})}{@{A1 + A2}} \\ &= @{Y}\ \text{mm} \end{aligned}$$
          - title: Move the flange to that axis
            text: |
              Its center is @{Y - t / 2} mm above the axis.
              $$\begin{aligned} I_1 &= \frac{@{b}(@{t})^3}{12} + @{A1}(@{Y - t / 2})^2 \\ &\approx @{sig(I1, 4)}\ \text{mm}^4 \end{aligned}$$
          - title: Do the same for the stem, and add
            text: |
              Its center is @{y2 - Y} mm below the axis, and its depth is the dimension that is cubed.
              $$\begin{aligned} I_2 &= \frac{@{w}(@{h})^3}{12} + @{A2}(@{y2 - Y})^2 \\ &\approx @{sig(I2, 4)}\ \text{mm}^4 \end{aligned}$$
              Together they make $@{sig(I1 + I2, 3)}$ mm⁴.
        takeaway: Moments of inertia can be added only after they have all been moved to the same axis.
      - id: span-or-overhang
        title: The critical moment in an overhanging beam
        skill: 1
        kind: chain
        variants:
          - {w: 12, L: 8, c: 2, P: 24}
          - {w: 10, L: 6, c: 2, P: 18}
          - {w: 16, L: 5, c: 1, P: 20}
        let:
          R: w * L / 2 - P * c / L
          Ms: R^2 / (2 * w)
          M: 'Ms > P * c ? Ms : -P * c'
        prompt: |
          The light beam carries @{w} kN/m between its supports and @{P} kN at the end of its overhang. Find the bending moment of greatest magnitude, with its sign. Sagging is positive.
        figures:
          - alt: A pin at A and a roller at B are @{L} m apart, with a uniform load between them. The beam continues @{c} m past B to a downward load of @{P} kN.
            diagram: |
              point B @{9 * L / (L + c)},0 hidden
              beam 0,0 9,0
              pin 0,0 "A"
              roller B "B"
              load 0,0 B "@{w} kN/m"
              arrow 9,1.8 9,0.1 "@{P} kN" red
              dim 0,0 B "@{L} m" below offset=40
              dim B 9,0 "@{c} m" below offset=40
        number:
          answer: M
          decimals: 1
          unit: kN·m
          slips:
            - value: Ms - P * c - M
              why: That is the other peak of the moment diagram, and its magnitude is smaller.
            - value: w * L^2 / 8
              why: That ignores the load on the overhang, which lifts the span and reduces its sagging moment.
        verify: 'B = (w * L^2 / 2 + P * (L + c)) / L; m(z) = B * z - P * (c + z) - w * z^2 / 2; hi = m(argmax(m, 0, L)); lo = m(argmin(m, 0, L)); near(answer, hi > -lo ? hi : lo, 0.0001)'
        steps:
          - title: Find the reaction at the end support
            text: |
              About $B$, the span's @{w * L} kN and the end load turn the beam opposite ways.
              $$R_A = \frac{@{w * L}(@{L / 2}) - @{P}(@{c})}{@{L}} = @{R}\ \text{kN}$$
          - title: Find the peak inside the span
            text: |
              The shear reaches zero at $@{R}/@{w} = @{R / w}$ m from $A$. The area up to there is a sagging moment.
              $$\tfrac12(@{R})(@{R / w}) = @{Ms}\ \text{kN}\cdot\text{m}$$
          - title: Find the peak over the roller
            text: |
              The shear changes sign again at $B$. Looking right, only the end load acts, and it hogs the beam.
              $$M_B = -@{P} \times @{c} = @{-P * c}\ \text{kN}\cdot\text{m}$$
          - title: Compare the two peaks
            text: |
              The critical section is @{M > 0 ? "inside the span" : "over the roller"}, where the moment is $@{M}$ kN·m.
            figures:
              - alt: The moment rises from zero to @{Ms}, falls to @{-P * c} at the roller, and returns to zero at the tip.
                plot: |
                  x 0..@{L + c} "x (m)" step=2
                  y -50..75 "M (kN·m)" step=25
                  axes height=140
                  fn @{R}*x - @{w / 2}*x^2 on=0..@{L} blue
                  line @{L},@{-P * c} @{L + c},0 blue
        takeaway: An overhanging beam can have a sagging peak and a hogging peak, and either may govern.
  - id: flexure-and-design
    title: Bending Stress and Beam Design
    cards:
      - title: Stress is linear through the depth
        text: |
          When a beam bends to a radius $\rho$, its cross sections stay flat. A fiber at a distance $y$ from the neutral axis has a strain of size $y/\rho$. While the beam is elastic, the stress has size
          $$\sigma = \frac{Ey}{\rho} = \frac{My}{I}$$
          Sagging compresses the top and stretches the bottom. Hogging, as in a loaded cantilever, does the reverse. If the section is not symmetric, or the material is weaker in tension, check the top and the bottom separately.
        figures:
          - alt: On the cut end of a sagging beam, arrows push into the upper half and pull on the lower half. They grow with distance from the neutral axis.
            diagram: |
              rect -4,-2 0,2 fill
              line -4.5,0 3,0 dashed gray
              arrow 2.4,2 0,2 orange
              arrow 1.2,1 0,1 orange
              arrow 0,-1 1.2,-1 green
              arrow 0,-2 2.4,-2 green
              text 2.6,1.6 "compression" right orange
              text 2.6,-1.6 "tension" right green
              height 110
      - title: Design with the section modulus
        text: |
          The largest stress is at the farthest fiber, a distance $c$ from the neutral axis. The **section modulus** $S = I/c$ sums up the shape's strength, so a beam needs
          $$S \ge \frac{M_\text{max}}{\sigma_\text{allow}}$$
          A moment of 30 kN·m, or 30 million N·mm, at 150 MPa needs 200,000 mm³. A rectangle of width $b$ and depth $h$ has $I = bh^3/12$ and $S = bh^2/6$.

          From a table, take the **lightest** section that has enough $S$. It is often a deep one with some to spare.
    problems:
      - id: fiber-in-a-cantilever
        title: Stress at a point in a cantilever
        skill: 3
        variants:
          - {b: 50, h: 120, P: 6, L: 1.5, a: 20}
          - {b: 30, h: 100, P: 4, L: 1.2, a: 15}
          - {b: 60, h: 200, P: 20, L: 2, a: 30}
        let:
          I: b * h^3 / 12
          k: 1e6 * P * L / I
          s: k * (h / 2 - a)
        prompt: |
          A light horizontal cantilever is @{b} mm wide and @{h} mm deep, and carries @{P} kN downward at its tip. On a section @{L} m from the tip, what is the elastic bending stress @{a} mm below the **top** face?
        choice:
          show: '@{sig(abs(it), 3)} MPa, @{it > 0 ? "tension" : "compression"}'
          right: {value: s}
          wrong:
            - value: -s
              why: The top is compressed in a sagging beam. This cantilever hogs, so its top is stretched.
            - value: k * a
              why: That measures $y$ from the top face instead of from the neutral axis.
            - value: k * h / 2
              why: That is the stress on the top face itself.
        verify: 'near(integrate(f(z) = answer * z / (h / 2 - a) * z * b, -h / 2, h / 2), 1e6 * P * L)'
        steps:
          - title: Find the moment and the way that it curves the beam
            text: |
              Its size is $@{P} \times @{L} = @{P * L}$ kN·m. The tip droops, so the upper half of the section is in tension.
          - title: Describe the section and the point
            text: |
              The neutral axis is at mid-depth, so the point has $y = @{h / 2} - @{a} = @{h / 2 - a}$ mm.
              $$I = \frac{@{b}(@{h})^3}{12} = @{sig(I, 3)}\ \text{mm}^4$$
          - title: Find the stress at that level
            text: |
              Use $My/I$ with the moment in N·mm.
              $$\frac{(@{P * L} \times 10^6)(@{h / 2 - a})}{@{sig(I, 3)}} = @{sig(s, 3)}\ \text{MPa}$$
        takeaway: Measure from the neutral axis, and take the sign of a bending stress from the way that the beam curves.
      - id: band-around-a-wheel
        title: The smallest wheel for a steel band
        skill: 3
        variants:
          - {t: 0.6, s: 300}
          - {t: 0.9, s: 360}
          - {t: 0.4, s: 250}
        let:
          r: 100000 * t / s
        prompt: |
          A straight steel band, @{t} mm thick with $E = 200$ GPa, is to be wrapped elastically around a wheel. The stress from bending must not exceed @{s} MPa. What is the smallest **diameter** of the circle that the band's centerline may follow?
        number:
          answer: 2 * r
          significant: 3
          unit: mm
          slips:
            - value: r
              why: That is the radius of curvature, which is half of the diameter.
            - value: 4 * r
              why: That puts the outer fiber a full thickness from the neutral axis. It is half a thickness away.
        verify: 'near(200000 * (pi * (answer + t) - pi * answer) / (pi * answer), s)'
        steps:
          - title: Find the strain that the band may have
            text: |
              The wheel sets the band's shape and not its moment, so work through strain.
              $$\varepsilon = \frac{@{s}}{200000} = @{s / 200000}$$
          - title: Relate the strain to the curvature
            text: |
              The outer fiber is $c = @{t / 2}$ mm from the centerline, and its strain is $c/\rho$.
              $$\rho = \frac{@{t / 2}}{@{s / 200000}} = @{r}\ \text{mm}$$
          - title: Go from radius to diameter
            text: |
              The circle must be at least $2 \times @{r} = @{2 * r}$ mm across. A thicker band would need a larger wheel.
        takeaway: When the curvature is imposed, a thicker strip has a higher bending stress, not a lower one.
      - id: lightest-section
        title: Choosing a floor beam from a table
        skill: 4
        kind: chain
        variants:
          - {w: 20, L: 6, key: bk}
          - {w: 18, L: 7, key: bp}
          - {w: 22, L: 5, key: bj}
        let:
          M: w * L^2 / 8
          S: 1000 * M / 160
        prompt: |
          A braced steel beam on a simple span of @{L} m carries a uniform @{w} kN/m, which includes its own weight. The allowable bending stress is 160 MPa. Which is the **lightest** section that is strong enough in bending?

          | Section | Mass (kg/m) | $S$ (10³ mm³) |
          |---|---|---|
          | J | 33 | 475 |
          | Q | 59 | 580 |
          | K | 39 | 630 |
          | P | 46 | 770 |
        choice:
          pick: key
          options:
            - id: bj
              text: Section J
              why: It is the lightest in the table, but its section modulus is too small for this moment.
            - id: bq
              text: Section Q
              why: 'It is the heaviest in the table, @{S < 580 ? "and a lighter section is also strong enough" : "yet its section modulus is still too small"}. A heavier section is not always a stronger one.'
            - id: bk
              text: Section K
              why: '@{S > 630 ? "Its section modulus falls short, so it would work above 160 MPa" : "It is strong enough, but so is a section with less mass"}.'
            - id: bp
              text: Section P
              why: It has the lowest stress of the four, but a lighter section also stays within the limit.
        verify: 'M = integrate(f(z) = w * (L / 2 - z), 0, L / 2); cost(m, S) = 1000 * M / S <= 160 ? m : 999; min(cost(33, 475), cost(59, 580), cost(39, 630), cost(46, 770)) == (answer == "bj" ? 33 : answer == "bq" ? 59 : answer == "bk" ? 39 : 46)'
        steps:
          - title: Find the largest moment
            text: |
              For a uniform load on a simple span, it is $wL^2/8$ at the middle.
              $$M = \frac{@{w}(@{L})^2}{8} = @{M}\ \text{kN}\cdot\text{m}$$
          - title: Find the section modulus that it needs
            text: |
              Divide the moment in N·mm by the allowable stress.
              $$\begin{aligned} S &= \frac{@{M} \times 10^6}{160} \\ &\approx @{fix(S, 0)} \times 10^3\ \text{mm}^3 \end{aligned}$$
          - title: Compare masses among the sections that pass
            text: |
              @{key == "bj" ? "All four sections pass, and J is the lightest, at 33 kg/m" : key == "bk" ? "Q, K and P pass. Q is the closest fit, but K is far lighter, at 39 kg/m" : "Only P has a large enough section modulus, so it is the choice, at 46 kg/m"}.
        takeaway: Use section modulus to rule beams out, and mass to choose among those that remain.
      - id: timber-beam-depth
        title: Proportioning a timber beam
        skill: 4
        kind: chain
        variants:
          - {P: 18, a: 1, L: 4, s: 10, k: 2}
          - {P: 25, a: 2, L: 5, s: 12, k: 3}
          - {P: 12, a: 1, L: 3, s: 8, k: 2.5}
        let:
          R: P * (L - a) / L
          M: R * a
          S: 1e6 * M / s
          h: cbrt(6 * k * S)
        prompt: |
          A rectangular timber beam on a simple span of @{L} m carries @{P} kN at @{a} m from one support. Its depth is to be @{k} times its width, and the allowable bending stress is @{s} MPa. Ignoring its own weight, what depth does bending require?
        number:
          answer: h
          significant: 3
          unit: mm
          slips:
            - value: h / k
              why: That is the beam's width.
            - value: h * cbrt(P * L / 4 / M)
              why: That uses $PL/4$, which is the moment for a load at midspan.
            - value: h * cbrt(2)
              why: That takes the section modulus as $bh^2/12$. Dividing $I$ by $h/2$ leaves a 6 underneath.
        verify: 'near(integrate(f(z) = s * z / (answer / 2) * z * answer / k, -answer / 2, answer / 2), 1e6 * (P * a / L) * (L - a))'
        steps:
          - title: Find the moment under the load
            text: |
              The nearer support carries $@{P} \times @{L - a}/@{L} = @{R}$ kN. The shear changes sign at the load, so the peak is there.
              $$M = @{R} \times @{a} = @{M}\ \text{kN}\cdot\text{m}$$
          - title: Find the required section modulus
            text: |
              The outer fibers may reach @{s} MPa.
              $$\frac{@{M} \times 10^6}{@{s}} = @{sig(S, 3)}\ \text{mm}^3$$
          - title: Write the section in terms of its depth
            text: |
              With $b = h/@{k}$, the modulus $bh^2/6$ becomes $h^3/@{6 * k}$.
              $$\begin{aligned} h &= \sqrt[3]{@{6 * k}(@{sig(S, 3)})} \\ &\approx @{sig(h, 3)}\ \text{mm} \end{aligned}$$
        takeaway: Fixing a section's proportions leaves one unknown, which the required section modulus then settles.
      - id: cast-iron-bracket
        title: A bracket that is weak in tension
        skill: 3
        kind: chain
        variants:
          - {h: 150, c: 45, I: 11.6, st: 40, sc: 80, L: 800, b: 150}
          - {h: 120, c: 40, I: 5.33, st: 35, sc: 100, L: 600, b: 100}
          - {h: 180, c: 55, I: 19.9, st: 45, sc: 90, L: 900, b: 160}
        let:
          Mt: st * I / c
          Mc: sc * I / (h - c)
          M: min(Mt, Mc)
        prompt: |
          A light cast-iron cantilever, @{L} mm long, has this tee section with its flange on top. It is @{h} mm deep, its centroid is @{c} mm below the top, and $I = @{I} \times 10^6$ mm⁴. The allowable stresses are @{st} MPa in tension and @{sc} MPa in compression. Assuming linear elasticity, what downward tip load is allowed?
        figures:
          - alt: A tee with its flange on top. The neutral axis is @{c} mm below the top of a section @{h} mm deep.
            diagram: |
              polygon -10,0 10,0 10,@{h - 20} @{b / 2},@{h - 20} @{b / 2},@{h} @{-b / 2},@{h} @{-b / 2},@{h - 20} -10,@{h - 20} fill
              line @{-b / 2},@{h - c} @{b / 2},@{h - c} dashed orange
              dim @{b / 2},@{h - c} @{b / 2},@{h} "@{c} mm" right
              dim @{-b / 2},0 @{-b / 2},@{h} "@{h} mm" left
              height 140
        number:
          answer: 1000 * M / L
          significant: 3
          unit: kN
          slips:
            - value: 1000 * max(Mt, Mc) / L
              why: That brings one face to its limit while the other face is already beyond its own.
            - value: 1000 * st * I / (h - c) / L
              why: That puts the bottom of the stem in tension, as in a sagging beam. A cantilever's tension is on top.
        verify: 'k = answer * L / (1000 * I); near(max(k * c / st, k * (h - c) / sc), 1)'
        steps:
          - title: Decide which face has which kind of stress
            text: |
              The cantilever hogs. Its top, @{c} mm from the axis, is in tension. Its bottom, @{h - c} mm from the axis, is in compression.
          - title: Find the moment that each face allows
            text: |
              Use $M = \sigma I/c$. With $I$ in millions of mm⁴, the result is in kN·m.
              $$M_\text{top} = \frac{@{st}(@{I})}{@{c}} \approx @{sig(Mt, 4)}$$
              $$M_\text{bot} = \frac{@{sc}(@{I})}{@{h - c}} \approx @{sig(Mc, 4)}$$
          - title: Turn the smaller moment into a tip load
            text: |
              @{Mt < Mc ? "Tension in the flange" : "Compression in the stem"} governs. The moment at the wall is $PL$.
              $$P = \frac{@{sig(M, 4)}}{@{L / 1000}} \approx @{sig(1000 * M / L, 3)}\ \text{kN}$$
        takeaway: In an unsymmetric section, pair each face's own distance with the allowable stress for its own sign.
  - id: composite-and-biaxial
    title: Two Materials, Two Axes
    cards:
      - title: Transform to one material
        text: |
          In a bonded beam, strain is still linear through the depth, so a material that is $n = E_2/E_1$ times as stiff takes $n$ times the stress. Replace it with the softer material, made $n$ times as **wide**, and leave all the depths alone. With $n = 3$, a strip 20 mm wide becomes 60 mm wide.

          Find the centroid and $I$ of this **transformed section**. Then
          $$\sigma_1 = \frac{My}{I} \qquad \sigma_2 = n\,\frac{My}{I}$$
        figures:
          - alt: A block with a stiff strip under it is redrawn as one material, with the strip three times as wide and just as thick.
            diagram: |
              rect 0,0.6 2,3.6 fill
              rect 0,0 2,0.6 fill orange
              arrow 2.8,2 4.6,2 "n = 3" mid above
              rect 6,0.6 8,3.6 fill
              rect 4,0 10,0.6 fill
              height 100
      - title: Bend about each axis, then add
        text: |
          Split a tilted load into components along the section's axes of symmetry. Each causes its own linear stress, and the two add point by point. In a **rectangle**, both peak at one corner.
          $$\sigma_\text{max} = \frac{M_1}{S_1} + \frac{M_2}{S_2}$$
          Each $S$ squares the dimension along its own load. Peaks of 30 and 40 MPa give 70 MPa.

          A **circle** has no corner where both peak. It simply bends about the axis of the resultant moment, with $S = \pi d^3/32$, so the same two peaks give 50 MPa.
    problems:
      - id: across-a-bond-line
        title: Crossing the bond in a composite beam
        skill: 5
        prompt: |
          A steel plate is bonded under a timber beam, and the steel's modulus is 20 times the timber's. The beam bends elastically, with the bond line below the neutral axis. What happens to the lengthwise strain and stress on passing from the timber into the steel?
        choice:
          right: The strain is the same, and the stress jumps up
          wrong:
            - text: The stress is the same, and the strain drops
              why: That describes materials joined end to end. Layers with different strains would have to slide along the bond.
            - text: The strain and the stress are both the same
              why: Equal strains give equal stresses only if the two moduli are equal.
            - text: The strain and the stress both jump up
              why: The factor of 20 applies to stress alone. Strain depends only on distance from the neutral axis.
        steps:
          - title: Ask what the bond prevents
            text: |
              The touching fibers cannot slip, so they stretch by the same amount. The strain follows one straight line through both materials.
          - title: Apply each material's own modulus
            text: |
              With the same $\varepsilon$ in $\sigma = E\varepsilon$, the steel has 20 times the stress of the timber that touches it.
        takeaway: In a composite beam, strain is continuous while bending stress jumps by the ratio of the moduli.
      - id: axle-bent-two-ways
        title: A round axle bent in two planes
        skill: 6
        variants:
          - {d: 40, a: 600, b: 250}
          - {d: 50, a: 800, b: 600}
          - {d: 30, a: 160, b: 300}
        let:
          S: pi * d^3 / 32
          M: hypot(a, b)
        prompt: |
          At one section, a solid round axle of diameter @{d} mm carries bending moments of @{a} N·m in the vertical plane and @{b} N·m in the horizontal plane. What is the largest elastic bending stress there?
        choice:
          show: '@{sig(it, 3)} MPa'
          right: {value: 1000 * M / S}
          wrong:
            - value: 1000 * (a + b) / S
              why: That adds the two peak stresses, but on a circle they occur at points a quarter turn apart.
            - value: 1000 * max(a, b) / S
              why: That uses the larger moment alone. Partway around the surface, the two stresses combine to more.
            - value: 500 * M / S
              why: That uses the polar moment $J$, which belongs to torsion and is twice $I$.
        verify: 'f(q) = 1000 * (a * sin(q) + b * cos(q)) * d / 2 / (pi * d^4 / 64); near(answer, f(argmax(f, 0, pi)))'
        steps:
          - title: Use the symmetry of the section
            text: |
              Every diameter of a circle is an axis of symmetry, so the two moments act as one vector.
              $$M = \sqrt{@{a}^2 + @{b}^2} = @{M}\ \text{N}\cdot\text{m}$$
          - title: Find the section modulus
            text: |
              It is the same about the tilted axis as about any other diameter.
              $$S = \frac{\pi (@{d})^3}{32} \approx @{sig(S, 4)}\ \text{mm}^3$$
          - title: Find the stress farthest from that axis
            text: |
              With the resultant moment in N·mm,
              $$\sigma = \frac{@{1000 * M}}{@{sig(S, 4)}} \approx @{sig(1000 * M / S, 3)}\ \text{MPa}$$
        takeaway: For a round section, combine the moments as vectors before finding the stress.
      - id: timber-between-plates
        title: Timber with steel on both faces
        skill: 5
        variants:
          - {b: 100, h: 200, t: 6, M: 18}
          - {b: 120, h: 240, t: 10, M: 36}
          - {b: 80, h: 150, t: 4, M: 8}
        let:
          Iw: b * h^3 / 12
          Is: 20 * b * ((h + 2 * t)^3 - h^3) / 12
          I: Iw + Is
          c: h / 2 + t
          s: 20e6 * M * c / I
        prompt: |
          A timber core is @{b} mm wide and @{h} mm deep. Steel plates of the same width, each @{t} mm thick, are bonded to its top and bottom. The moduli are 10 GPa for the timber and 200 GPa for the steel. What is the largest elastic stress in the **steel** under a sagging moment of @{M} kN·m?
        number:
          answer: s
          significant: 3
          unit: MPa
          slips:
            - value: s / 20
              why: That is the stress in the imaginary wide timber. The real steel carries that force on a twentieth of the width.
            - value: s * I / Is
              why: That gives the whole moment to the plates. The timber carries a share too.
            - value: 6e6 * M / (b * (h + 2 * t)^2)
              why: That treats the section as one material, but the stiff plates attract more of the stress.
        verify: 'k = answer / 200 / (h / 2 + t); near(2 * k * b * (integrate(f(z) = 10 * z^2, 0, h / 2) + integrate(g(z) = 200 * z^2, h / 2, h / 2 + t)), 1e6 * M)'
        steps:
          - title: Replace the steel with equivalent timber
            text: |
              The modular ratio is $200/10 = 20$, so each plate becomes @{20 * b} mm wide. By symmetry, the neutral axis stays at mid-depth.
          - title: Find the transformed moment of inertia
            text: |
              The core gives $bh^3/12 \approx @{sig(Iw, 4)}$ mm⁴. The plates are a rectangle @{h + 2 * t} mm deep with the middle @{h} mm removed.
              $$\begin{aligned} I_p &= \frac{@{20 * b}(@{h + 2 * t}^3 - @{h}^3)}{12} \\ &\approx @{sig(Is, 4)}\ \text{mm}^4 \end{aligned}$$
              The total is $@{sig(I, 4)}$ mm⁴.
          - title: Find the outer stress and convert it back to steel
            text: |
              The outer faces are @{c} mm from the axis, and the real stress is $nMc/I$.
              $$\begin{aligned} \sigma &= \frac{20(@{M} \times 10^6)(@{c})}{@{sig(I, 4)}} \\ &\approx @{sig(s, 3)}\ \text{MPa} \end{aligned}$$
        takeaway: A stress in the material that you widened must be multiplied by the modular ratio at the end.
      - id: purlin-on-a-slope
        title: A purlin tilted with the roof
        skill: 6
        kind: chain
        variants:
          - {b: 75, h: 200, q: 20, w: 1.5, L: 4}
          - {b: 100, h: 240, q: 25, w: 2, L: 5}
          - {b: 60, h: 180, q: 15, w: 1.6, L: 3}
        let:
          M: w * L^2 / 8
          S1: b * h^2 / 6
          S2: h * b^2 / 6
          s1: 1e6 * M * cosd(q) / S1
          s2: 1e6 * M * sind(q) / S2
        prompt: |
          A timber purlin, @{b} mm by @{h} mm in section, is tilted so that its long sides are @{q}° from vertical. It is simply supported in both directions over @{L} m, and carries a uniform vertical load of @{w} kN/m through its centroid. What is the largest elastic bending stress?
        figures:
          - alt: A tall rectangular section stands on a roof slope of @{q} degrees. The load acts straight down through its center.
            diagram: |
              line 0,0 7<@{q}
              line 0,0 3.5,0 dashed gray
              angle 3,0 0,0 7<@{q} "@{q}°"
              block 5.2<@{q} @{3.6 * b / h} 3.6 angle=@{q} resting name=G
              arrow G+0,2.8 G "w" red
              height 170
        number:
          answer: s1 + s2
          significant: 3
          unit: MPa
          slips:
            - value: 1e6 * M / S1
              why: That bends the purlin about its strong axis only, as if it stood upright.
            - value: hypot(s1, s2)
              why: That combines the stresses as perpendicular vectors. Both act along the purlin, so at a corner they simply add.
            - value: 1e6 * M * (sind(q) / S1 + cosd(q) / S2)
              why: That swaps the sine and cosine. At a small tilt, most of the load still acts along the long sides.
        verify: 'M = 1e6 * integrate(f(z) = w * z, 0, L / 2); g(u, v) = 12 * M * (cosd(q) * v / (b * h^3) + sind(q) * u / (h * b^3)); near(answer, max(g(b / 2, h / 2), g(-b / 2, h / 2), g(b / 2, -h / 2), g(-b / 2, -h / 2)))'
        steps:
          - title: Split the midspan moment between the section's axes
            text: |
              The whole moment is $wL^2/8 = @{M}$ kN·m. Its strong-axis and weak-axis parts, in kN·m, are
              $$\begin{aligned} @{M}\cos(@{q}^\circ) &\approx @{sig(M * cosd(q), 4)} \\ @{M}\sin(@{q}^\circ) &\approx @{sig(M * sind(q), 4)} \end{aligned}$$
          - title: Find both section moduli
            text: |
              The width and the depth trade places for the weak axis.
              $$S_1 = \frac{@{b}(@{h})^2}{6} = @{S1}\ \text{mm}^3$$
              $$S_2 = \frac{@{h}(@{b})^2}{6} = @{S2}\ \text{mm}^3$$
          - title: Add the two stresses at the worst corner
            text: |
              Dividing each moment by its modulus gives @{sig(s1, 4)} MPa and @{sig(s2, 4)} MPa. Both are tensile at the lowest corner.
              $$@{sig(s1, 4)} + @{sig(s2, 4)} \approx @{sig(s1 + s2, 3)}\ \text{MPa}$$
        takeaway: A narrow beam is so weak sideways that a modest tilt can nearly double its stress.
      - id: plate-under-a-joist
        title: A joist with a steel plate beneath it
        skill: 5
        kind: chain
        variants:
          - {b: 100, h: 200, t: 10, M: 10}
          - {b: 120, h: 240, t: 8, M: 18}
          - {b: 80, h: 180, t: 6, M: 7}
        let:
          A1: b * h
          A2: 20 * b * t
          y2: h + t / 2
          Y: (A1 * h / 2 + A2 * y2) / (A1 + A2)
          I1: b * h^3 / 12 + A1 * (Y - h / 2)^2
          I2: 20 * b * t^3 / 12 + A2 * (y2 - Y)^2
          I: I1 + I2
          s: 1e6 * M * Y / I
        prompt: |
          A timber joist is @{b} mm wide and @{h} mm deep. A steel plate of the same width, @{t} mm thick, is bonded to its underside. The steel's modulus is 20 times the timber's. Under a sagging moment of @{M} kN·m, what is the magnitude of the largest elastic stress in the **timber**?
        figures:
          - alt: A timber rectangle @{b} mm wide and @{h} mm deep sits on a thin steel plate.
            diagram: |
              rect 0,0 @{b},@{h} fill
              rect 0,@{-t} @{b},0 fill orange
              dim 0,@{h} @{b},@{h} "@{b} mm" above
              dim @{b},0 @{b},@{h} "@{h} mm" right
              text 0,@{-t / 2} "steel" left orange
              height 170
        number:
          answer: s
          significant: 3
          unit: MPa
          slips:
            - value: 6e6 * M / (b * h^2)
              why: That is the stress in the joist with no plate.
            - value: s * (h - Y) / Y
              why: That is the stress at the bottom of the timber. Its top is much farther from the neutral axis.
            - value: s * (h + t) / 2 / Y
              why: That takes the top to be half the depth from the neutral axis, which the steel has drawn downward.
        verify: 'c = root(n(u) = h * (h / 2 - u) + 20 * t * (h + t / 2 - u), 0, h); near(answer / c * b * (integrate(f(z) = (z - c) * z, 0, h) + integrate(g(z) = 20 * (z - c) * z, h, h + t)), 1e6 * M)'
        steps:
          - title: Turn the plate into timber
            text: |
              It becomes @{20 * b} mm wide, with @{A2} mm² centered @{y2} mm below the top. The joist has @{A1} mm², centered @{h / 2} mm below the top.
          - title: Find the new neutral axis
            text: |
              It passes through the centroid of the transformed section.
              $$\begin{aligned} \bar y &= \frac{@{A1}(@{h / 2}) + @{A2}(@{y2})}{@{A1 + A2}} \\ &= @{Y}\ \text{mm} \end{aligned}$$
          - title: Find the moment of inertia about it
            text: |
              Move each rectangle to that axis.
              $$\begin{aligned} I_1 &= \tfrac{@{b}(@{h})^3}{12} + @{A1}(@{Y - h / 2})^2 \\ &\approx @{sig(I1, 4)}\ \text{mm}^4 \\ I_2 &= \tfrac{@{20 * b}(@{t})^3}{12} + @{A2}(@{y2 - Y})^2 \\ &\approx @{sig(I2, 4)}\ \text{mm}^4 \end{aligned}$$
          - title: Go to the timber's farthest fiber
            text: |
              That is the top face. The timber was not transformed, so $My/(I_1 + I_2)$ is its real stress.
              $$\begin{aligned} \sigma &= \frac{(@{M} \times 10^6)(@{Y})}{@{sig(I, 4)}} \\ &\approx @{sig(s, 3)}\ \text{MPa} \end{aligned}$$
        takeaway: A stiff layer on one face pulls the neutral axis toward itself, so transform the section before finding its centroid.
