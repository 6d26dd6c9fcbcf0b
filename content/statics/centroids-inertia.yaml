skills:
  - Find the centroid of an area by integration
  - Find the centroid of a composite shape, holes included
  - Find surfaces and volumes of revolution with the Pappus theorems
  - Find the moment of inertia and radius of gyration of a simple area
  - Use the parallel-axis theorem for a built-up section
  - Find principal axes and moments from the product of inertia
lessons:
  - id: finding-centroids
    title: Finding Centroids
    cards:
      - title: A centroid is an average position
        text: |
          The **centroid** of an area is where a uniform plate of that shape would balance. Slice the area into strips, and weight the position of each strip's **own center** by its area.

          Under a curve, a vertical strip has the area $y\,dx$, and its center is at $(x, y/2)$.
          $$\bar{x} = \frac{\int xy\,dx}{A} \qquad \bar{y} = \frac{\int \tfrac12y^2\,dx}{A}$$
          Under $y = x$ from 0 to 3, the area is 4.5 and $\int x^2\,dx$ is 9, so $\bar{x} = 2$. Between two curves, a strip's center is midway between them.
        figures:
          - alt: A thin vertical strip stands under a rising line. Its center is marked at half of its height.
            plot: |
              x 0..3.4 "x" step=1
              y 0..3.2 "y" step=1
              axes height=120 nogrid
              polygon 0,0 3,0 3,3 fill blue
              rect 2.3,0 2.5,2.4 fill orange
              point 2.4,1.2
      - title: Build a shape from simple parts
        text: |
          For a **composite** shape, weight each part's centroid by its area. Count a **hole** as a negative area.
          $$\bar{x} = \frac{\sum A_ix_i}{\sum A_i}$$
          A rectangle or circle has its centroid at its center, and a triangle's is a third of the way up from any base. Parts of 6 m² at $x = 1$ m and 2 m² at $x = 5$ m give
          $$\bar{x} = \frac{6 + 10}{8} = 2\ \text{m}$$
          A centroid lies on every axis of symmetry. A uniform plate that hangs from a pin settles with its centroid directly below the pin.
    problems:
      - id: centroid-of-a-tee
        title: The centroid of a T-section
        skill: 2
        variants:
          - {b: 120, t: 20, h: 80, s: 20}
          - {b: 150, t: 20, h: 100, s: 20}
          - {b: 100, t: 30, h: 150, s: 20}
        let:
          A1: s * h
          A2: b * t
          Y: (A1 * h / 2 + A2 * (h + t / 2)) / (A1 + A2)
        prompt: |
          A T-section has a flange @{b} mm wide and @{t} mm thick, on top of a stem @{s} mm wide and @{h} mm tall. How far above the **bottom** of the stem is its centroid?
        figures:
          - alt: A flange @{b} mm by @{t} mm sits centrally on a stem @{s} mm by @{h} mm.
            diagram: |
              rect @{-s / 2},0 @{s / 2},@{h} fill blue
              rect @{-b / 2},@{h} @{b / 2},@{h + t} fill blue
              dim @{-b / 2},@{h + t} @{b / 2},@{h + t} "@{b} mm" above
              dim @{b / 2},0 @{b / 2},@{h} "@{h} mm" right
              text @{-b / 2 - 2},@{h + t / 2} "@{t} mm" left
              text 0,-2 "@{s} mm" below
              height 190
        number:
          answer: Y
          decimals: 1
          unit: mm
          slips:
            - value: (h + t) / 2
              why: That is half of the overall height, but more of the area is near the top.
            - value: (A1 * h / 2 + A2 * h) / (A1 + A2)
              why: That puts the flange's area at its lower edge. Its centroid is half of its thickness higher.
        verify: near(integrate(f(y) = s * (answer - y), 0, h), integrate(g(y) = b * (y - answer), h, h + t))
        steps:
          - title: Split the section and find each area
            text: |
              The stem has $(@{s})(@{h}) = @{A1}$ mm², and the flange has $(@{b})(@{t}) = @{A2}$ mm².
          - title: Measure both centers from the same line
            text: |
              From the bottom, the stem's center is at @{h / 2} mm. The flange's is at $@{h} + @{t / 2} = @{h + t / 2}$ mm.
          - title: Weight each height by its area
            text: |
              The result must lie between the two centers. In millimeters,
              $$\frac{@{A1}(@{h / 2}) + @{A2}(@{h + t / 2})}{@{A1 + A2}} = @{Y}$$
        takeaway: Measure every part's centroid from one reference line before averaging.
      - id: centroid-under-a-curve
        title: The centroid under a curve
        skill: 1
        variants:
          - {n: 2, b: 4, c: 4}
          - {n: 3, b: 2, c: 4}
          - {n: 4, b: 3, c: 27}
        let:
          h: b^n / c
          A: b * h / (n + 1)
          Q: b^2 * h / (n + 2)
        prompt: |
          A region lies between the $x$-axis and the curve $y = x^@{n}/@{c}$, from $x = 0$ to $x = @{b}$. Lengths are in meters. What is $\bar{x}$, the $x$-coordinate of its centroid?
        figures:
          - alt: The shaded region lies under a curve that rises ever more steeply from the origin to a height of @{h} at x = @{b}.
            plot: |
              x 0..@{b + 0.5} "x (m)" step=1
              y 0..@{h + 0.5} "y (m)" step=1
              axes height=140
              fn x^@{n}/@{c} on=0..@{b} fill
        choice:
          show: '@{fix(it, 2)} m'
          right: {value: Q / A}
          wrong:
            - value: 2 * b / 3
              why: That treats the region as a triangle. The curve crowds the area even closer to the tall end.
            - value: Q / A / 2
              why: That gives each strip the lever arm $x/2$. The half belongs to a vertical strip's height, not to its position.
            - value: b / 2
              why: That is the middle of the base, which ignores that the strips on the right are taller.
        verify: top = b^n / c; edge(y) = (c * y)^(1 / n); near(answer * integrate(f(y) = b - edge(y), 0, top), integrate(g(y) = (b^2 - edge(y)^2) / 2, 0, top), 1e-4)
        steps:
          - title: Add up the areas of vertical strips
            text: |
              Each has the area $y\,dx$. In square meters,
              $$\int_0^@{b} \frac{x^@{n}}{@{c}}\,dx = \frac{@{b}^@{n + 1}}{@{c * (n + 1)}} = @{frac(A)}$$
          - title: Add up their moments about the vertical axis
            text: |
              The whole of a strip is at the distance $x$, which raises the power by one.
              $$\int_0^@{b} \frac{x^@{n + 1}}{@{c}}\,dx = \frac{@{b}^@{n + 2}}{@{c * (n + 2)}} = @{frac(Q)}$$
          - title: Divide the moment by the area
            text: |
              The result lies toward the tall end, as it should.
              $$\bar{x} = @{frac(Q)} \div @{frac(A)} = @{Q / A}\ \text{m}$$
        takeaway: A centroid's coordinate is the first moment of the area divided by the area.
      - id: plate-with-a-hole
        title: A plate with an off-center hole
        skill: 2
        variants:
          - {L: 300, h: 160, d: 100, c: 220}
          - {L: 400, h: 200, d: 140, c: 110}
          - {L: 240, h: 120, d: 80, c: 180}
        let:
          A: L * h
          B: pi * d^2 / 4
          s: -B * (c - L / 2) / (A - B)
        prompt: |
          A uniform plate is @{L} mm by @{h} mm. A hole of **diameter** @{d} mm is centered on its long centerline, @{c} mm from the left edge. How far from the left edge is the centroid of what remains?
        figures:
          - alt: A rectangle @{L} mm long and @{h} mm tall has a round hole centered @{c} mm from its left edge.
            diagram: |
              rect 0,0 @{L},@{h} blue thick
              circle @{c},@{h / 2} @{d / 2} blue thick
              line @{c},@{h / 2} @{c},@{h} dashed gray
              dim 0,0 @{L},0 "@{L} mm" below
              dim 0,@{h} @{c},@{h} "@{c} mm" above
              dim @{L},0 @{L},@{h} "@{h} mm" right
        number:
          answer: L / 2 + s
          decimals: 1
          unit: mm
          slips:
            - value: (A * L / 2 + B * c) / (A + B)
              why: That adds the circle as if it were extra material, which pulls the centroid toward the hole.
            - value: (A * L / 2 - B * c) / A
              why: That removes the hole's moment, but still divides by the area of the whole rectangle.
        verify: near(integrate(f(u) = h * (u - answer), 0, L), integrate(g(t) = d^2 / 2 * cos(t)^2 * (c + d / 2 * sin(t) - answer), -pi / 2, pi / 2), 1e-4)
        steps:
          - title: Treat the plate as a rectangle minus a circle
            text: |
              The rectangle has @{commas(A)} mm², and the hole has $\pi(@{d / 2})^2 \approx @{commas(B)}$ mm². That leaves @{commas(A - B)} mm².
          - title: Take moments about the rectangle's center
            text: |
              The full rectangle has none there. The hole is a negative area at $@{c} - @{L / 2} = @{c - L / 2}$ mm, so the centroid shifts by
              $$\frac{-@{commas(B)}(@{c - L / 2})}{@{commas(A - B)}} \approx @{fix(s, 1)}\ \text{mm}$$
          - title: Measure from the left edge
            text: |
              The shift is away from the hole, as you would expect.
              $$@{L / 2} @{signed(fix(s, 1))} = @{fix(L / 2 + s, 1)}\ \text{mm}$$
        takeaway: A hole counts as negative in both the moment and the total area.
      - id: centroid-between-two-curves
        title: The centroid between two curves
        skill: 1
        kind: chain
        variants:
          - {m: 2}
          - {m: 3}
          - {m: 4}
        let:
          A: m^3 / 6
          Q: m^5 / 15
        prompt: |
          A region is enclosed by the line $y = @{m}x$ and the parabola $y = x^2$, with lengths in centimeters. What is $\bar{y}$, the height of its centroid above the $x$-axis?
        figures:
          - alt: A line and a parabola leave the origin and meet again. The sliver between them is shaded, with the line on top.
            plot: |
              x 0..@{1.15 * m} "x" bare
              y 0..@{1.15 * m^2} "y" bare
              axes height=140
              shade @{m}*x, x^2 on=0..@{m}
              fn @{m}*x
              fn x^2
        number:
          answer: Q / A
          decimals: 2
          unit: cm
          slips:
            - value: m^2 / 10
              why: That puts each strip's center at half of its length, as if it stood on the $x$-axis. It starts on the parabola.
            - value: m^2 / 2
              why: That is halfway up to the top corner, but the region is widest below that level.
        verify: near(answer * integrate(f(y) = sqrt(y) - y / m, 0, m^2), integrate(g(y) = y * (sqrt(y) - y / m), 0, m^2), 1e-4)
        steps:
          - title: Find the limits and the area
            text: |
              The curves meet where $x^2 = @{m}x$, at 0 and @{m}. A vertical strip has the length $@{m}x - x^2$, whose integral in cm² is
              $$A = \frac{@{m^3}}{2} - \frac{@{m^3}}{3} = @{frac(A)}$$
          - title: Write the moment of one strip
            text: |
              Its center is at the **average** of its two ends, $\tfrac12(@{m}x + x^2)$. Multiplying by its area gives a difference of squares.
              $$dQ = \tfrac12(@{m^2}x^2 - x^4)\,dx$$
          - title: Integrate over the same limits
            text: |
              In cubic centimeters,
              $$Q = \frac12\left(\frac{@{m^5}}{3} - \frac{@{m^5}}{5}\right) = @{frac(Q)}$$
          - title: Turn the moment into a height
            text: |
              The whole area, placed at $\bar{y}$, must have that moment.
              $$\bar{y} = @{frac(Q)} \div @{frac(A)} = @{Q / A}\ \text{cm}$$
        takeaway: A strip between two curves has their difference as its length and their average as its center.
      - id: hanging-trapezoid
        title: How a sheet hangs from its corner
        skill: 2
        kind: chain
        variants:
          - {a: 20, b: 30, h: 60}
          - {a: 30, b: 30, h: 30}
          - {a: 10, b: 60, h: 60}
        let:
          A1: a * h
          A2: b * h / 2
          X: (A1 * a / 2 + A2 * (a + b / 3)) / (A1 + A2)
          Y: (A1 * h / 2 + A2 * 2 * h / 3) / (A1 + A2)
        prompt: |
          This uniform sheet has right angles at A and B. It is hung from a smooth pin at **A** and comes to rest. What angle does edge AB then make with the vertical?
        figures:
          - alt: A trapezoid has a left edge @{h} cm long from A at the top to B at the bottom. Its top edge is @{a} cm long and its bottom edge is @{a + b} cm long.
            diagram: |
              polygon 0,0 @{a + b},0 @{a},@{h} 0,@{h} "@{a + b} cm" "" "@{a} cm" "@{h} cm" fill blue
              point 0,@{h} "A" left
              point 0,0 "B" left
              height 180
        number:
          answer: atand(X / Y)
          decimals: 1
          unit: °
          slips:
            - value: atand(X / (h - Y))
              why: That measures the centroid's height from B. The angle is at the pin, so measure down from A.
            - value: atand(Y / X)
              why: That is the angle that the top edge makes with the vertical.
        verify: w(u) = a + b * u / h; depth(t) = integrate(f(u) = w(u) * (u * cosd(t) + w(u) / 2 * sind(t)), 0, h); depth(answer) > depth(answer + 0.05) and depth(answer) > depth(answer - 0.05)
        steps:
          - title: Decide which line ends up vertical
            text: |
              The weight can have no moment about the pin, so the centroid G hangs directly below A. The angle wanted is the one between AB and AG.
          - title: Split the sheet, measuring from A
            text: |
              A rectangle of @{A1} cm² is centered @{a / 2} cm across and @{h / 2} cm down. A triangle of @{A2} cm², with a base of @{b} cm, is centered @{a + b / 3} cm across and @{2 * h / 3} cm down.
          - title: Locate the centroid
            text: |
              Across and then down, in centimeters,
              $$\frac{@{A1}(@{a / 2}) + @{A2}(@{a + b / 3})}{@{A1 + A2}} \approx @{fix(X, 2)}$$
              $$\frac{@{A1}(@{h / 2}) + @{A2}(@{2 * h / 3})}{@{A1 + A2}} \approx @{fix(Y, 2)}$$
          - title: Find the angle at the pin
            text: |
              Its tangent is $@{fix(X, 2)}/@{fix(Y, 2)} \approx @{fix(X / Y, 3)}$, so AB hangs at @{fix(atand(X / Y), 1)}° to the vertical.
        takeaway: A hanging body turns until the line from its pivot to its center of gravity is vertical.
  - id: pappus-and-second-moments
    title: Revolved Shapes and Second Moments
    cards:
      - title: Follow the centroid around
        text: |
          Spin a plane curve or area once around an axis in its plane that does not cut through it. Its centroid, a distance $\bar{r}$ from the axis, travels $2\pi\bar{r}$. By the **theorems of Pappus**, a curve of length $L$ sweeps out a surface $S$, and an area $A$ sweeps out a volume $V$.
          $$S = 2\pi\bar{r}L \qquad V = 2\pi\bar{r}A$$
          Use the centroid of the **curve** for a surface, and of the **area** for a volume. A 2 cm square centered 5 cm from the axis makes a ring of $2\pi(5)(4) \approx 126$ cm³. Part of a turn sweeps that fraction.
      - title: The second moment of an area
        text: |
          An area's **moment of inertia** about an axis weights each piece by the **square** of its distance from that axis. It measures how well a cross section resists bending.
          $$I_x = \int y^2\,dA \qquad I_y = \int x^2\,dA$$
          With $h$ measured at right angles to the axis,

          | Shape | Axis | $I$ |
          |---|---|---|
          | Rectangle | Center | $bh^3/12$ |
          | Rectangle | Base | $bh^3/3$ |
          | Triangle | Centroid | $bh^3/36$ |
          | Circle | Diameter | $\pi r^4/4$ |

          Moments about the **same** axis can be added, or subtracted for a hole.
      - title: Radius of gyration
        text: |
          Imagine squeezing a whole area into a thin strip parallel to the axis. The **radius of gyration** $k$ is the distance at which that strip would have the same moment of inertia.
          $$k = \sqrt{\frac{I}{A}}$$
          It shows how far out the area is spread, whatever its amount. A section with $I = 360$ cm⁴ and $A = 40$ cm² has $k = 3$ cm. Radii of gyration cannot be added or subtracted.
    problems:
      - id: rank-four-sections
        title: Four sections of equal area
        skill: 4
        prompt: |
          Each cross section has an area of 36 cm². Order them by their moment of inertia about the **horizontal** axis through their own centroid, least first. Each has a horizontal base.
        order:
          - text: Rectangle, 12 cm wide and 3 cm tall
            why: All of its area is within 1.5 cm of the axis, so it has only 27 cm⁴.
          - text: Triangle, 12 cm wide and 6 cm tall
            why: It is as tall as the square, but little of its area is far from the centroid, which gives 72 cm⁴.
          - text: Square, 6 cm on each side
            why: It keeps its full width out to 3 cm from the axis, which gives 108 cm⁴.
          - text: Rectangle, 4 cm wide and 9 cm tall
            why: It is the narrowest, but height counts as a cube, which gives 243 cm⁴.
        verify: R(b, h) = integrate(f(y) = b * y^2, -h / 2, h / 2); T = integrate(g(y) = 12 * (1 - y / 6) * (y - 2)^2, 0, 6); R(12, 3) < T and T < R(6, 6) and R(6, 6) < R(4, 9)
        steps:
          - title: Decide which dimension is cubed
            text: |
              It is the one at right angles to the axis, which here is the height.
          - title: Work out the three rectangles
            text: |
              Each has $bh^3/12$. In cm⁴,
              $$\begin{aligned} 12(3)^3/12 &= 27 \\ 6(6)^3/12 &= 108 \\ 4(9)^3/12 &= 243 \end{aligned}$$
          - title: Fit the triangle in
            text: |
              About its centroid, it has $12(6)^3/36 = 72$ cm⁴. That is between the flat rectangle and the square.
        takeaway: For a given area, the moment of inertia grows as material is moved away from the axis.
      - id: curved-concrete-curb
        title: Concrete for a curved barrier
        skill: 3
        variants:
          - {R: 3, b: 0.9, h: 1.2, t: 90}
          - {R: 2, b: 1.2, h: 1.5, t: 120}
          - {R: 4, b: 1.5, h: 2, t: 60}
        let:
          A: b * h / 2
          r: R + b / 3
          s: r * t * pi / 180
        prompt: |
          A concrete barrier has the right-triangular cross section shown. It curves through @{t}° around the dashed vertical axis. What is its volume?
        figures:
          - alt: A right triangle has a vertical side @{h} m tall, which is @{R} m from the axis. Its base reaches @{b} m farther from the axis.
            diagram: |
              line 0,-0.2 0,@{h + 0.3} dashed gray
              text 0,@{h + 0.3} "Axis" above
              polygon @{R},0 @{R + b},0 @{R},@{h} fill blue
              dim 0,0 @{R},0 "@{R} m" below
              dim @{R},0 @{R + b},0 "@{b} m" below
              dim @{R},0 @{R},@{h} "@{h} m" left
              height 170
        number:
          answer: A * s
          decimals: 2
          unit: m³
          slips:
            - value: A * R * t * pi / 180
              why: That follows the inner face around the curve. The centroid is farther out and travels farther.
            - value: A * (R + 2 * b / 3) * t * pi / 180
              why: That measures a third of the base from the thin tip. The centroid is nearer the tall side.
            - value: 2 * pi * r * A
              why: That is a complete ring, but the barrier covers only @{t}°.
        verify: near(answer, t / 360 * integrate(f(y) = pi * ((R + b * (1 - y / h))^2 - R^2), 0, h))
        steps:
          - title: Find the cross section's area and centroid
            text: |
              The area is $\tfrac12(@{b})(@{h}) = @{A}$ m². Its centroid is a third of the base beyond the vertical side.
              $$\bar{r} = @{R} + @{b / 3} = @{r}\ \text{m}$$
          - title: Find how far the centroid travels
            text: |
              It covers only part of a circle.
              $$\frac{@{t}}{360} \times 2\pi(@{r}) \approx @{fix(s, 3)}\ \text{m}$$
          - title: Sweep the area along that path
            text: |
              The barrier holds as much as a straight one of that length.
              $$V = (@{A})(@{fix(s, 3)}) \approx @{fix(A * s, 2)}\ \text{m}^3$$
        takeaway: A revolved volume is the area times the length of its centroid's path.
      - id: gyration-of-a-tube
        title: The radius of gyration of a tube
        skill: 4
        kind: chain
        variants:
          - {R: 5, r: 4}
          - {R: 6, r: 3}
          - {R: 8, r: 6}
        let:
          I: (R^4 - r^4) / 4
          A: R^2 - r^2
        prompt: |
          A round tube has an outer radius of @{R} cm and an inner radius of @{r} cm. What is the radius of gyration of its cross section about a **diameter**?
        choice:
          show: '@{fix(it, 2)} cm'
          right: {value: sqrt(I / A)}
          wrong:
            - value: (R - r) / 2
              why: That subtracts the radii of gyration of the two circles. Only their areas and moments of inertia subtract.
            - value: sqrt(2 * I / A)
              why: That uses $\pi r^4/2$, which is the polar moment about the tube's long axis.
            - value: sqrt(I / R^2)
              why: That takes the hole out of the moment of inertia, but not out of the area.
        verify: near(answer^2 * integrate(f(s) = 2 * pi * s, r, R), integrate(g(s) = s^3, r, R) * integrate(u(t) = sin(t)^2, 0, 2 * pi))
        steps:
          - title: Subtract the hole's moment of inertia
            text: |
              Both circles have the same diameter as their axis. In cm⁴,
              $$I = \frac{\pi}{4}(@{R}^4 - @{r}^4) = @{I}\pi$$
          - title: Subtract the hole's area
            text: |
              Only the ring of material counts. In cm²,
              $$A = \pi(@{R}^2 - @{r}^2) = @{A}\pi$$
          - title: Take the root of the ratio
            text: |
              The factor $\pi$ cancels.
              $$k = \sqrt{\frac{@{I}}{@{A}}} \approx @{fix(sqrt(I / A), 2)}\ \text{cm}$$
              A solid bar of the same size has only @{R / 2} cm.
        takeaway: Removing area near an axis lowers the moment of inertia but raises the radius of gyration.
      - id: sheet-metal-for-a-pail
        title: Sheet metal for a pail
        skill: 3
        kind: chain
        variants:
          - {r: 10, R: 17, h: 24}
          - {r: 12, R: 20, h: 15}
          - {r: 9, R: 14, h: 12}
        let:
          L: norm([R - r, h])
          Q: L * (R + r) / 2 + r^2 / 2
        prompt: |
          An open pail is formed by revolving the two solid lines once around the dashed axis. What area of thin sheet metal makes up its **side and bottom**? Count one face of the sheet.
        figures:
          - alt: A level line runs @{r} cm out from the axis. From its end, a slanted line rises @{h} cm to a rim that is @{R} cm from the axis.
            diagram: |
              line 0,-1 0,@{h + 1} dashed gray
              line 0,0 @{r},0 @{R},@{h} blue thick
              dim 0,0 @{r},0 "@{r} cm" below
              dim 0,@{h} @{R},@{h} "@{R} cm" above
              dim 0,0 0,@{h} "@{h} cm" left
              height 190
        number:
          answer: 2 * pi * Q
          decimals: 0
          unit: cm²
          slips:
            - value: pi * (h * (R + r) + r^2)
              why: That uses the pail's height for the side, but the line that is revolved is the longer, slanted one.
            - value: pi * L * (R + r)
              why: That is the side alone. The level line sweeps out the bottom.
            - value: 2 * pi * (L * R + r^2)
              why: That follows the outer end of each line. It is each line's midpoint that counts.
        verify: H = h * R / (R - r); near(answer, pi * R * norm([R, H]) - pi * r * norm([r, H - h]) + pi * r^2)
        steps:
          - title: Find the length of each line that is revolved
            text: |
              The bottom line is @{r} cm long. The side runs @{R - r} cm outward as it rises.
              $$\sqrt{@{R - r}^2 + @{h}^2} = @{L}\ \text{cm}$$
          - title: Weight each length by its centroid's radius
            text: |
              A straight line's centroid is its midpoint, here @{r / 2} cm and @{(R + r) / 2} cm from the axis. In cm²,
              $$@{r}(@{r / 2}) + @{L}(@{(R + r) / 2}) = @{Q}$$
          - title: Sweep through a full turn
            text: |
              Each midpoint travels $2\pi$ times its radius.
              $$S = 2\pi(@{Q}) \approx @{fix(2 * pi * Q, 0)}\ \text{cm}^2$$
        takeaway: A surface of revolution comes from the length and centroid of the outline, not of the area inside it.
      - id: inertia-under-a-parabola
        title: A second moment by integration
        skill: 4
        kind: chain
        variants:
          - {b: 7, h: 6}
          - {b: 6, h: 4}
          - {b: 5, h: 3}
        let:
          I: b * h^3 / 21
        prompt: |
          A region lies between the $x$-axis and the parabola $y = @{h}(x/@{b})^2$, from $x = 0$ to $x = @{b}$. Lengths are in centimeters. What is its moment of inertia about the **$x$-axis**?
        number:
          answer: I
          decimals: 1
          unit: cm⁴
          slips:
            - value: 3 * I
              why: That puts the whole of each vertical strip at the height $y$. Most of the strip is lower than its top.
            - value: b * h^3 / 28
              why: That puts the whole of each strip at its center. That works for a first moment, but not for squared distances.
            - value: h * b^3 / 5
              why: That weights the area by $x^2$, which gives the moment about the $y$-axis.
        verify: near(answer, integrate(f(y) = y^2 * (b - b * sqrt(y / h)), 0, h), 1e-4)
        steps:
          - title: Find the contribution of one vertical strip
            text: |
              Its points are at different distances from the axis. But it is a thin rectangle standing on that axis, so the formula $bh^3/3$ applies.
              $$dI_x = \tfrac13y^3\,dx$$
          - title: Put in the curve
            text: |
              Cubing the height turns the square into a sixth power.
              $$I_x = \frac{@{h^3}}{3}\int_0^@{b}\left(\frac{x}{@{b}}\right)^6dx$$
          - title: Evaluate the integral
            text: |
              The antiderivative is $x^7/(7 \cdot @{b}^6)$, which is $@{b}/7$ at the upper limit.
              $$I_x = \frac{@{h^3}}{3} \times \frac{@{b}}{7} \approx @{fix(I, 1)}\ \text{cm}^4$$
        takeaway: A strip at right angles to the axis needs its own moment of inertia, not its area times one distance squared.
  - id: shifting-and-turning-axes
    title: Shifting and Turning Axes
    cards:
      - title: The parallel-axis theorem
        text: |
          Let $\bar{I}$ be an area's moment of inertia about an axis through its **centroid**. About a parallel axis a distance $d$ away,
          $$I = \bar{I} + Ad^2$$
          One of the two axes must pass through the centroid. For a built-up section, find the overall centroid, move each part to it, and add.

          This rectangle has $\bar{I} = 2(6)^3/12 = 36$ cm⁴. About its base, it has $36 + 12(3)^2 = 144$ cm⁴.
        figures:
          - alt: A rectangle is 2 cm wide and 6 cm tall. Its centroidal axis is 3 cm above its base.
            diagram: |
              rect 0,0 2,6 "" "" "2 cm" "" fill blue
              line -1,3 4,3 dashed orange
              line -1,0 4,0 dashed gray
              dim 4,0 4,3 "3 cm" right
              dim -1,0 -1,6 "6 cm" left
              point 1,3
              height 130
      - title: The product of inertia
        text: |
          The **product of inertia**, $I_{xy} = \int xy\,dA$, measures how lopsided an area is. Area in the first and third quadrants counts as positive, and area in the other two as negative. It is zero if either axis is an axis of symmetry.

          It has its own transfer rule, which uses the **signed** coordinates of a part's centroid.
          $$I_{xy} = \bar{I}_{xy} + A\bar{x}\bar{y}$$
          An upright rectangle of 5 cm² that is centered at $(-2, 3)$ cm contributes $5(-2)(3) = -30$ cm⁴.
      - title: Principal axes
        text: |
          As the axes turn about a point, the moment of inertia passes through a greatest and a least value. These **principal moments** belong to perpendicular axes for which $I_{xy} = 0$. They lie a distance $R$ above and below the average of $I_x$ and $I_y$.
          $$R = \sqrt{\left(\frac{I_x - I_y}{2}\right)^2 + I_{xy}^2}$$
          Their directions, counterclockwise from $x$, obey
          $$\tan 2\theta = \frac{-2I_{xy}}{I_x - I_y}$$
          With $I_x = 14$, $I_y = 6$ and $I_{xy} = 3$, the average is 10 and $R = 5$, which gives 15 and 5. The greater one's axis is the one nearer $x$, since $I_x > I_y$.
    problems:
      - id: least-moment-of-an-angle
        title: The weakest axis of a section
        skill: 6
        variants:
          - {X: 290, Y: 130, P: -110}
          - {X: 500, Y: 180, P: -170}
          - {X: 150, Y: 90, P: 65}
        let:
          C: (X + Y) / 2
          D: (X - Y) / 2
          R: norm([D, P])
        prompt: |
          About axes through its centroid, a strut's cross section has $I_x = @{X}$, $I_y = @{Y}$ and $I_{xy} = @{P}$, all in cm⁴. What is its **least** moment of inertia about any centroidal axis in its plane?
        choice:
          show: '@{fix(it, 1)} cm⁴'
          right: {value: C - R}
          wrong:
            - value: Y
              why: That is the smaller of the two given moments. With a nonzero product of inertia, a slanted axis has less.
            - value: C + R
              why: That is the greatest moment, about the other principal axis.
            - value: C - abs(P)
              why: That takes the product alone as the distance from the average, which is true only if $I_x$ and $I_y$ are equal.
        verify: I(t) = X * cos(t)^2 + Y * sin(t)^2 - 2 * P * sin(t) * cos(t); near(answer, I(argmin(I, 0, pi)))
        steps:
          - title: Find the value that the moment swings about
            text: |
              Turning the axes leaves $I_x + I_y$ unchanged, so the extremes are centered on their average.
              $$\frac{@{X} + @{Y}}{2} = @{C}\ \text{cm}^4$$
          - title: Find the size of the swing
            text: |
              It combines half of their difference, @{D} cm⁴, with the product of inertia.
              $$R = \sqrt{@{D}^2 + @{abs(P)}^2} \approx @{fix(R, 1)}\ \text{cm}^4$$
          - title: Go to the bottom of the swing
            text: |
              The result is below both of the given moments.
              $$@{C} - @{fix(R, 1)} = @{fix(C - R, 1)}\ \text{cm}^4$$
        takeaway: If the product of inertia is not zero, the weakest axis is a slanted one.
      - id: between-two-offset-axes
        title: From one offset axis to another
        skill: 5
        variants:
          - {A: 20, I: 500, a: 3, b: 5}
          - {A: 30, I: 1400, a: 6, b: 2}
          - {A: 12, I: 260, a: 4, b: 7}
        let:
          C: I - A * a^2
        prompt: |
          An area of @{A} cm² has a moment of inertia of @{I} cm⁴ about axis P, which is @{a} cm **above** its centroid. What is its moment of inertia about a parallel axis Q, which is @{b} cm **below** its centroid?
        number:
          answer: C + A * b^2
          unit: cm⁴
          slips:
            - value: I + A * (a + b)^2
              why: That jumps straight from P to Q. The theorem works only to or from an axis through the centroid.
            - value: I + A * b^2
              why: That treats the given value as the centroidal one, but it already includes a transfer to P.
        verify: k = root(f(s) = A / 2 * ((a + s)^2 + (a - s)^2) - I, 0, 50); near(answer, A / 2 * ((b + k)^2 + (b - k)^2))
        steps:
          - title: Check whether the theorem links these two axes
            text: |
              Neither passes through the centroid, so go by way of the parallel axis that does.
          - title: Move from P to the centroid
            text: |
              Moving toward the centroid lowers the moment of inertia.
              $$\bar{I} = @{I} - @{A}(@{a})^2 = @{C}\ \text{cm}^4$$
          - title: Move from the centroid to Q
            text: |
              The distance is squared, so the side makes no difference.
              $$@{C} + @{A}(@{b})^2 = @{C + A * b^2}\ \text{cm}^4$$
        takeaway: To move between two parallel axes that both miss the centroid, go through the centroid.
      - id: inertia-of-a-timber-tee
        title: Two planks joined as a T
        skill: 5
        kind: chain
        variants:
          - {b: 12, t: 4, h: 12, s: 4}
          - {b: 18, t: 4, h: 16, s: 3}
          - {b: 24, t: 6, h: 18, s: 4}
        let:
          A1: s * h
          A2: b * t
          Y: (A1 * h / 2 + A2 * (h + t / 2)) / (A1 + A2)
          I1: s * h^3 / 12
          I2: b * t^3 / 12
          d1: Y - h / 2
          d2: h + t / 2 - Y
          J1: I1 + A1 * d1^2
          J2: I2 + A2 * d2^2
        prompt: |
          A plank @{b} cm wide and @{t} cm thick is glued on top of an upright plank @{s} cm wide and @{h} cm tall. What is the moment of inertia of the section about the horizontal axis through **its centroid**?
        figures:
          - alt: A T-section has a flange @{b} cm by @{t} cm on a stem @{s} cm by @{h} cm.
            diagram: |
              rect @{-s / 2},0 @{s / 2},@{h} fill orange
              rect @{-b / 2},@{h} @{b / 2},@{h + t} fill orange
              dim @{-b / 2},@{h + t} @{b / 2},@{h + t} "@{b} cm" above
              dim @{b / 2},0 @{b / 2},@{h} "@{h} cm" right
              dim @{-b / 2},@{h} @{-b / 2},@{h + t} "@{t} cm" left
              text 0,-0.2 "@{s} cm" below
              height 190
        number:
          answer: J1 + J2
          decimals: 0
          unit: cm⁴
          slips:
            - value: I1 + I2
              why: That adds moments about two different axes. Each plank must first be moved to the common centroid.
            - value: J1 + J2 - I1 - I2
              why: That keeps only the transfer terms, and leaves out each plank's moment about its own center.
            - value: J1 + J2 + (A1 + A2) * Y^2
              why: That is the moment about the bottom edge of the section.
        verify: I(c) = (s * ((h - c)^3 + c^3) + b * ((h + t - c)^3 - (h - c)^3)) / 3; near(answer, I(argmin(I, 0, h + t)))
        steps:
          - title: Locate the axis
            text: |
              The stem has @{A1} cm² centered @{h / 2} cm up, and the flange has @{A2} cm² centered @{h + t / 2} cm up. In centimeters,
              $$\bar{y} = \frac{@{A1}(@{h / 2}) + @{A2}(@{h + t / 2})}{@{A1 + A2}} = @{Y}$$
          - title: Find each plank's moment about its own center
            text: |
              The vertical dimension is the one that is cubed.
              $$\begin{aligned} @{s}(@{h})^3/12 &= @{I1}\ \text{cm}^4 \\ @{b}(@{t})^3/12 &= @{I2}\ \text{cm}^4 \end{aligned}$$
          - title: Move each to the common axis and add
            text: |
              The stem's center is @{d1} cm below it, and the flange's is @{d2} cm above it.
              $$\begin{aligned} @{I1} + @{A1}(@{d1})^2 &= @{J1} \\ @{I2} + @{A2}(@{d2})^2 &= @{J2} \end{aligned}$$
              The total is @{J1 + J2} cm⁴.
        takeaway: Each part of a section contributes its own moment of inertia plus its area times its offset squared.
      - id: spacing-two-channels
        title: Spacing the halves of a column
        skill: 5
        kind: chain
        variants:
          - {A: 32, X: 1900, Y: 150, c: 2.0}
          - {A: 24, X: 925, Y: 85, c: 1.8}
          - {A: 42, X: 3600, Y: 250, c: 2.2}
        let:
          d: sqrt((X - Y) / A)
        prompt: |
          Two equal channels are braced back to back as one column. Each has an area of @{A} cm², with $\bar{I}_x = @{X}$ cm⁴ and $\bar{I}_y = @{Y}$ cm⁴ about its own centroid. That centroid is @{c} cm from the channel's back. What gap $s$ gives the **pair** equal moments of inertia about $x$ and $y$?
        figures:
          - alt: Two channels face away from each other, with a gap s between their backs. The x-axis runs through both centroids, and the y-axis runs up the middle of the gap.
            diagram: |
              polygon 1.2,-2 2.8,-2 2.8,-1.7 1.45,-1.7 1.45,1.7 2.8,1.7 2.8,2 1.2,2 fill blue
              polygon -1.2,-2 -2.8,-2 -2.8,-1.7 -1.45,-1.7 -1.45,1.7 -2.8,1.7 -2.8,2 -1.2,2 fill blue
              arrow -3.5,0 4,0 "x" gray thin
              arrow 0,-1.5 0,2.6 "y" gray thin
              point 1.75,0
              point -1.75,0
              dim -1.2,-2 1.2,-2 "s" below
              height 180
        number:
          answer: 2 * (d - c)
          decimals: 1
          unit: cm
          slips:
            - value: 2 * d
              why: That is the distance between the two centroids, each of which lies @{c} cm beyond the gap.
            - value: d - c
              why: That is the distance from the middle to one back, which is half of the gap.
        verify: edge = Y + A * c^2; near(2 * (edge + answer * A * c + A * answer^2 / 4), 2 * X)
        steps:
          - title: See which moment the gap affects
            text: |
              Both centroids stay on the $x$-axis, so each channel gives @{X} cm⁴ about it. About $y$, each is moved a distance $d$.
              $$@{Y} + @{A}d^2 = @{X}$$
          - title: Solve for the offset of each centroid
            text: |
              The transfer term must make up the whole difference.
              $$d = \sqrt{\frac{@{X - Y}}{@{A}}} \approx @{fix(d, 2)}\ \text{cm}$$
          - title: Convert the offset into the gap
            text: |
              Each back is @{c} cm nearer the middle than its centroid is.
              $$s = 2(@{fix(d, 2)} - @{c}) \approx @{fix(2 * (d - c), 1)}\ \text{cm}$$
        takeaway: Moving parts away from one axis raises the moment of inertia about it, with no extra material.
      - id: principal-axis-of-a-zee
        title: The strong axis of a Z-section
        skill: 6
        kind: chain
        variants:
          - {h: 12, b: 4, t: 2}
          - {h: 18, b: 6, t: 2}
          - {h: 12, b: 6, t: 2}
        let:
          A: b * t
          u: (b + t) / 2
          v: (h - t) / 2
          X: round(t * h^3 / 12 + 2 * (b * t^3 / 12 + A * v^2))
          Y: round(h * t^3 / 12 + 2 * (t * b^3 / 12 + A * u^2))
          P: 2 * A * u * v
          th: atand(-2 * P / (X - Y)) / 2
        prompt: |
          A Z-section is made of a web @{t} cm by @{h} cm, and two flanges that are each @{b} cm by @{t} cm. About the centroidal axes shown, $I_x = @{X}$ cm⁴ and $I_y = @{Y}$ cm⁴. At what angle to $x$ is the axis of the **greatest** moment of inertia? Take counterclockwise as positive, between −90° and 90°.
        figures:
          - alt: An upright web is centered on the origin. One flange sticks out @{b} cm to the right, flush with its top. The other sticks out as far to the left, flush with its bottom.
            diagram: |
              rect @{-t / 2},@{-h / 2} @{t / 2},@{h / 2} fill blue
              rect @{t / 2},@{h / 2 - t} @{t / 2 + b},@{h / 2} fill blue
              rect @{-t / 2 - b},@{-h / 2} @{-t / 2},@{t - h / 2} fill blue
              arrow 0,0 @{b + 3},0 "x" gray thin
              arrow 0,0 0,@{h / 2 + 3} "y" gray thin
              dim @{-t / 2 - b},@{-h / 2} @{-t / 2},@{-h / 2} "@{b} cm" below
              dim @{-t / 2 - b},@{-h / 2} @{-t / 2 - b},@{h / 2} "@{h} cm" left
        number:
          answer: th
          decimals: 1
          unit: °
          slips:
            - value: -th
              why: That turns the axis toward the flanges. The greatest moment belongs to the axis that the area is farthest from.
            - value: 2 * th
              why: That is $2\theta$, which must still be halved.
            - value: th + 90
              why: That is the other principal axis. It runs close to both flanges, so its moment is the least.
        verify: 'G(p, q, a) = p * q^3 / 3 * cosd(a)^2 + q * p^3 / 3 * sind(a)^2 - p^2 * q^2 / 2 * sind(a) * cosd(a); B(p, q, r, s, a) = G(r, s, a) - G(p, s, a) - G(r, q, a) + G(p, q, a); I(a) = B(-t / 2, -h / 2, t / 2, h / 2, a) + 2 * B(t / 2, h / 2 - t, t / 2 + b, h / 2, a); abs(answer - argmax(I, -90, 90)) < 0.05'
        steps:
          - title: Find the missing property of the section
            text: |
              The direction needs $I_{xy}$. Each rectangle has none about its own center, so the web adds nothing. The flanges, of @{A} cm² each, are centered at $(@{u}, @{v})$ and $(-@{u}, -@{v})$, and both count as positive.
              $$I_{xy} = 2(@{A})(@{u})(@{v}) = @{P}\ \text{cm}^4$$
          - title: Find the turn that makes the product vanish
            text: |
              That is the condition for principal axes.
              $$\tan 2\theta = \frac{-2(@{P})}{@{X} - @{Y}} \approx @{fix(-2 * P / (X - Y), 3)}$$
              Halving the inverse tangent gives $@{fix(th, 1)}^\circ$, and the other axis is 90° from that.
          - title: Decide which axis has the greater moment
            text: |
              Since $I_x > I_y$, it is the one nearer $x$, at $@{fix(th, 1)}^\circ$. That clockwise turn takes it away from both flanges.
        takeaway: The strong axis tilts away from the quadrants that hold most of the area.
