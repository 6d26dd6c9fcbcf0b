skills:
  - Find the areas of trapezoids, rhombuses and regular polygons
  - Find arc lengths and sector areas from an angle in degrees
  - Find the surface area and volume of a prism or cylinder
  - Find the surface area and volume of a pyramid or cone
  - Find the surface area and volume of a sphere
  - Scale the areas and volumes of similar solids
lessons:
  - id: areas-in-the-plane
    title: Polygons and Sectors
    cards:
      - title: Areas built from triangles
        text: |
          A triangle's area is half of its base times its **perpendicular** height. Cutting other shapes into triangles gives these rules.

          | Shape | Area |
          |---|---|
          | Trapezoid | $\tfrac12(b_1 + b_2)h$ |
          | Rhombus | $\tfrac12 d_1d_2$ |
          | Regular polygon | $\tfrac12 aP$ |

          A rhombus's diagonals $d_1$ and $d_2$ bisect each other at right angles. In a regular polygon, $P$ is the perimeter, and the **apothem** $a$ runs from the center to the middle of a side. A square of side 6 has $\tfrac12(3)(24) = 36$.
      - title: A sector is a fraction of a circle
        text: |
          A circle has circumference $2\pi r$ and area $\pi r^2$. A **sector** with a central angle of $\theta$ degrees takes the fraction $\theta/360$ of each.

          A 90° sector of radius 8 is a quarter of its circle. Its arc is $16\pi \div 4 = 4\pi$ long, and its area is $64\pi \div 4 = 16\pi$. Leave $\pi$ in an exact answer, and otherwise use your calculator's $\pi$ key.
        figures:
          - alt: A shaded 90 degree sector of a circle of radius 8.
            diagram: |
              circle 0,0 3 gray dashed
              sector 0,0 3 0..90 fill
              line 0,0 3,0 "8" below
              rightangle 3,0 0,0 0,3
              height 120
    problems:
      - id: edging-a-sector
        title: The distance around a sector
        skill: 2
        variants:
          - {r: 6, g: 100}
          - {r: 9, g: 80}
          - {r: 5, g: 135}
        let:
          L: pi * r * g / 180
        prompt: |
          A flower bed is a sector with a radius of @{r} m and a central angle of @{g}°. What length of edging goes all the way around it?
        figures:
          - alt: A sector with radius @{r} m and a central angle of @{g} degrees.
            diagram: |
              sector 0,0 4 0..@{g} fill
              line 0,0 4,0 "@{r} m" below
              angle 4,0 0,0 4<@{g} "@{g}°"
              height 140
        number:
          answer: L + 2 * r
          decimals: 1
          unit: m
          slips:
            - value: L
              why: That is the curved edge alone. The bed has two straight edges too.
            - value: L * r / 2
              why: That is the sector's area. A length of edging comes from the circumference.
            - value: L / 2 + 2 * r
              why: That takes the circumference to be $\pi r$ instead of $2\pi r$.
        verify: near(answer, 2 * r + 1000 * abs(polar(r, g / 1000) - r), 0.0001)
        steps:
          - title: Find the sector's share of the circle
            text: |
              Compare its angle with a full turn.
              $$\frac{@{g}}{360} = @{frac(g, 360)}$$
          - title: Find the curved edge
            text: |
              The full circumference is $@{2 * r}\pi$ m.
              $$@{frac(g, 360)} \times @{2 * r}\pi \approx @{fix(L, 2)}\ \text{m}$$
          - title: Include the straight edges
            text: |
              Each of them is a radius.
              $$@{fix(L, 2)} + 2 \times @{r} \approx @{fix(L + 2 * r, 1)}\ \text{m}$$
        takeaway: A sector's perimeter is its arc plus two radii.
      - id: isosceles-trapezoid-area
        title: A trapezoid's area from its sides
        skill: 1
        kind: chain
        variants:
          - {a: 8, b: 20, s: 10}
          - {a: 11, b: 21, s: 13}
          - {a: 7, b: 13, s: 5}
        let:
          o: (b - a) / 2
          h: sqrt(s^2 - o^2)
        prompt: |
          An isosceles trapezoid has bases of @{a} cm and @{b} cm, and each leg is @{s} cm long. What is its area?
        figures:
          - alt: An isosceles trapezoid with bases @{b} and @{a} and legs of @{s}.
            diagram: |
              polygon 0,0 @{b},0 @{b - o},@{h} @{o},@{h} "@{b}" "@{s}" "@{a}" "@{s}" fill
              height 140
        number:
          answer: (a + b) * h / 2
          unit: cm²
          slips:
            - value: (a + b) * s / 2
              why: That uses a slanted leg as the height, which must be perpendicular to the bases.
            - value: (a + b) * h
              why: That multiplies the height by the sum of the bases instead of by their average.
        verify: 'p = (a + b + 2 * s) / 2; near(answer^2, (p - a) * (p - b) * (p - s)^2)'
        steps:
          - title: Cut a right triangle from each end
            text: |
              Drop perpendiculars from the ends of the short base. By symmetry, each triangle gets half of the extra length.
              $$\frac{@{b} - @{a}}{2} = @{o}\ \text{cm}$$
          - title: Find the height
            text: |
              A leg of the trapezoid is the hypotenuse of one of those triangles.
              $$h = \sqrt{@{s}^2 - @{o}^2} = @{h}\ \text{cm}$$
          - title: Multiply by the average of the bases
            text: |
              The trapezoid covers as much as a rectangle of that width.
              $$\frac{@{a} + @{b}}{2} \times @{h} = @{(a + b) * h / 2}\ \text{cm}^2$$
        takeaway: A slanted side is not a height, but it is often the hypotenuse of a triangle that gives the height.
      - id: rhombus-from-perimeter
        title: A rhombus with one known diagonal
        skill: 1
        kind: chain
        variants:
          - {P: 52, d: 10}
          - {P: 40, d: 16}
          - {P: 68, d: 30}
        let:
          s: P / 4
          m: sqrt(s^2 - d^2 / 4)
        prompt: |
          A rhombus has a perimeter of @{P} cm, and one diagonal is @{d} cm long. What is its area?
        choice:
          show: '@{it} cm²'
          right: {value: d * m}
          wrong:
            - value: s^2
              why: That squares the side, which gives the area only if the rhombus is a square.
            - value: d * m / 2
              why: That uses only half of the second diagonal, so it covers half of the rhombus.
            - value: 2 * d * m
              why: That is the product of the diagonals, the area of a rectangle drawn around the rhombus.
        verify: near(answer, (P / 4)^2 * sin(2 * asin(2 * d / P)))
        steps:
          - title: Find a right triangle inside the rhombus
            text: |
              The diagonals bisect each other at right angles, making four identical triangles. Each has a hypotenuse of $@{P} \div 4 = @{s}$ cm and a leg of $@{d} \div 2 = @{d / 2}$ cm.
          - title: Find the other diagonal
            text: |
              The other leg is $\sqrt{@{s}^2 - @{d / 2}^2} = @{m}$ cm. That is half of the diagonal, so the whole is @{2 * m} cm.
          - title: Take half the product of the diagonals
            text: |
              The rhombus fills half of the rectangle that its diagonals span.
              $$\tfrac12(@{d})(@{2 * m}) = @{d * m}\ \text{cm}^2$$
        takeaway: A rhombus's side and its two half-diagonals form a right triangle.
      - id: regular-hexagon-area
        title: The area of a hexagonal tile
        skill: 1
        kind: chain
        variants:
          - {s: 8}
          - {s: 10}
          - {s: 12}
        prompt: |
          A tile is a regular hexagon with sides of @{s} cm. What is its exact area?
        figures:
          - alt: A regular hexagon with a side of @{s} cm and its center marked.
            diagram: |
              polygon 3<240 3<300 3<0 3<60 3<120 3<180 "@{s} cm" "" "" "" "" "" fill
              point 0,0
              height 140
        choice:
          show: '$@{surd(round(it^2, 4))}$ cm²'
          right: {value: 1.5 * sqrt(3) * s^2}
          wrong:
            - value: 3 * s^2
              why: That uses the distance from the center to a vertex as the apothem, which runs to the middle of a side.
            - value: 3 * sqrt(3) * s^2
              why: That multiplies the apothem by the perimeter without halving.
            - value: sqrt(3) * s^2 / 4
              why: That is the area of just one of the six triangles.
        verify: near(answer, 6 * s * s * sind(60) / 2)
        steps:
          - title: Join the center to the vertices
            text: |
              This makes six isosceles triangles, each with $360^\circ \div 6 = 60^\circ$ at the center. So they are equilateral, with sides of @{s} cm.
          - title: Find the apothem
            text: |
              It cuts one of them into two 30-60-90 triangles. The short leg is @{s / 2} cm, so the apothem is $@{s / 2}\sqrt3$ cm.
          - title: Total the six triangles
            text: |
              Their bases add up to the perimeter, @{6 * s} cm. In square centimeters,
              $$\tfrac12(@{s / 2}\sqrt3)(@{6 * s}) = @{1.5 * s^2}\sqrt3$$
        takeaway: A regular hexagon is made of six equilateral triangles.
      - id: region-beyond-a-chord
        title: The region between a chord and its arc
        skill: 2
        kind: chain
        variants:
          - {k: 3}
          - {k: 5}
          - {k: 6}
        let:
          r: 2 * k
        prompt: |
          In a circle with center $O$, $\angle AOB$ is a right angle and the shorter arc $AB$ has length $@{k}\pi$. What is the exact area of the shaded region between that arc and chord $AB$?
        figures:
          - alt: Radii OA and OB are perpendicular. The region between chord AB and the quarter-circle arc is shaded.
            plot: |
              x -0.7..1.7 hidden
              y -0.15..1.15 hidden
              axes equal nogrid
              shade sqrt(1 - x^2), 1 - x on=0..1 blue
              arc 0,0 1 0..90 blue
              polygon 0,0 1,0 0,1 white
              rightangle 1,0 0,0 0,1
              point 0,0 "O" left
              point 1,0 "A" right
              point 0,1 "B" left
        choice:
          show: '$@{it[1]}\pi - @{it[2]}$'
          right: {value: '[k^2, 2 * k^2]'}
          wrong:
            - value: '[k^2, 0]'
              text: '$@{k^2}\pi$'
              why: That is the whole sector, including the unshaded triangle.
            - value: '[4 * k^2, 2 * k^2]'
              why: That takes the triangle from the whole circle instead of from a quarter of it.
            - value: '[k^2, k^2]'
              why: That gives the triangle a quarter of $r^2$, like the sector. Its area is half of base times height.
        verify: 'R = root(f(s) = 2 * pi * s / 4 - k * pi, 0, 50); near(answer[1] * pi - answer[2], integrate(g(s) = sqrt(abs(R^2 - s^2)) - (R - s), 0, R), 0.0001)'
        steps:
          - title: Work back from the arc to the radius
            text: |
              The arc is a quarter of the circumference, so $2\pi r = @{4 * k}\pi$ and $r = @{r}$.
          - title: Find the area of the sector
            text: |
              It is a quarter of the circle's area.
              $$\tfrac14 \times \pi \times @{r}^2 = @{k^2}\pi$$
          - title: Remove the triangle
            text: |
              The two radii are its base and height, so its area is $\tfrac12(@{r})(@{r}) = @{2 * k^2}$. The shaded area is $@{k^2}\pi - @{2 * k^2}$.
        takeaway: The region between a chord and its shorter arc is a sector minus a triangle.
  - id: prisms-to-cones
    title: Prisms, Cylinders, Pyramids and Cones
    cards:
      - title: Solids with two matching bases
        text: |
          A prism or cylinder is a stack of identical layers. With base area $B$ and height $h$, its volume is $V = Bh$.

          In a **right** prism or cylinder, the wall unrolls into a rectangle as long as the base's perimeter $P$. Adding both bases gives the surface area.
          $$S = Ph + 2B$$
          A cylinder with radius 2 and height 7 has $B = 4\pi$ and $P = 4\pi$. So its volume is $28\pi$ and its surface area is $36\pi$.
      - title: Solids that come to a point
        text: |
          A pyramid or cone holds one third as much as the prism or cylinder with the same base and height.
          $$V = \tfrac13 Bh$$
          Surface area uses the **slant height** $\ell$, measured down the middle of a face. For a regular pyramid or right cone, $S = \tfrac12 P\ell + B$. A cone's curved part is $\pi r\ell$.

          The two heights belong to one right triangle. If $r = 3$ and $h = 4$, then $\ell = 5$, so $V = 12\pi$ and $S = 24\pi$.
        figures:
          - alt: In a cone, the radius r and the height h are the legs of a right triangle whose hypotenuse is the slant height.
            diagram: |
              arc 0,0 3 180..360 ry=0.9
              arc 0,0 3 0..180 ry=0.9 dashed gray
              line -3,0 0,4
              line 0,4 3,0 "slant" orange above-right
              line 0,0 0,4 "h" dashed blue left
              line 0,0 3,0 "r" dashed blue below
              rightangle 3,0 0,0 0,4
              height 150
    problems:
      - id: wrapping-a-wedge
        title: The surface of a triangular prism
        skill: 3
        variants:
          - {a: 6, b: 8, L: 15}
          - {a: 5, b: 12, L: 20}
          - {a: 9, b: 12, L: 10}
        let:
          c: hypot(a, b)
          P: a + b + c
        prompt: |
          A right prism is @{L} cm long. Its two bases are right triangles with legs of @{a} cm and @{b} cm. What is its total surface area?
        figures:
          - alt: A prism @{L} long has a right triangle with legs @{a} and @{b} at each end.
            diagram: |
              point U @{0.7 * L}<22 hidden
              polygon 0,0 @{b},0 0,@{a} "@{b}" "" "@{a}" fill
              rightangle @{b},0 0,0 0,@{a}
              line @{b},0 U+@{b},0 "@{L}" below-right
              line 0,@{a} U+0,@{a} U+@{b},0
              line 0,0 U U+@{b},0 dashed gray
              line U U+0,@{a} dashed gray
              height 150
        number:
          answer: P * L + a * b
          unit: cm²
          slips:
            - value: P * L
              why: That covers the three rectangles but not the two triangular ends.
            - value: (a + b) * L + a * b
              why: That leaves out the sloping rectangle, whose width is the hypotenuse.
            - value: P * L + 2 * a * b
              why: That counts each end as a full rectangle. A triangle has half of that area.
        verify: near(answer, norm(cross([b, -a, 0], [0, 0, L])) + a * L + b * L + norm(cross([b, 0, 0], [0, a, 0])))
        steps:
          - title: Find the third edge of a base
            text: |
              It is the hypotenuse, $\sqrt{@{a}^2 + @{b}^2} = @{c}$ cm.
          - title: Unroll the three rectangles
            text: |
              Side by side, they are as wide as the triangle's perimeter.
              $$(@{a} + @{b} + @{c}) \times @{L} = @{P * L}\ \text{cm}^2$$
          - title: Add both ends
            text: |
              Each triangle has an area of $\tfrac12(@{a})(@{b}) = @{a * b / 2}$ cm².
              $$@{P * L} + 2 \times @{a * b / 2} = @{P * L + a * b}\ \text{cm}^2$$
        takeaway: A right prism has one rectangle for each edge of its base, plus the two bases.
      - id: cone-from-its-slant
        title: A cone's volume from its slant height
        skill: 4
        variants:
          - {d: 12, l: 10}
          - {d: 18, l: 15}
          - {d: 24, l: 13}
        let:
          r: d / 2
          h: sqrt(l^2 - r^2)
        prompt: |
          A right circular cone has a base **diameter** of @{d} cm and a slant height of @{l} cm. What is its exact volume?
        choice:
          show: '$@{it}\pi$ cm³'
          right: {value: r^2 * h / 3}
          wrong:
            - value: r^2 * l / 3
              why: That uses the slant height. Volume needs the height straight up from the base.
            - value: r^2 * h
              why: That is the volume of a cylinder with the same base and height, which holds three such cones.
            - value: d^2 * h / 3
              why: That squares the diameter instead of the radius in the area of the base.
        verify: 'H = l * sin(acos(d / (2 * l))); near(answer, integrate(f(z) = (d / 2 * z / H)^2, 0, H))'
        steps:
          - title: Find the height inside the cone
            text: |
              The radius, @{r} cm, and the height are the legs of a right triangle. The slant height is its hypotenuse.
              $$h = \sqrt{@{l}^2 - @{r}^2} = @{h}\ \text{cm}$$
          - title: Find the area of the base
            text: |
              It is a circle, with area $\pi \times @{r}^2 = @{r^2}\pi$ cm².
          - title: Take a third of the matching cylinder
            text: |
              In cubic centimeters,
              $$V = \tfrac13(@{r^2}\pi)(@{h}) = @{r^2 * h / 3}\pi$$
        takeaway: Volume uses the perpendicular height, while surface area uses the slant height.
      - id: pouring-between-cylinders
        title: Pouring into a wider cylinder
        skill: 3
        kind: chain
        variants:
          - {r: 4, h: 18, R: 6}
          - {r: 3, h: 20, R: 6}
          - {r: 6, h: 25, R: 10}
        prompt: |
          A cylindrical jar with an inside radius of @{r} cm holds water @{h} cm deep. All of it is poured into an empty cylindrical pot with an inside radius of @{R} cm. How deep is the water in the pot?
        number:
          answer: r^2 * h / R^2
          unit: cm
          slips:
            - value: r * h / R
              why: That scales the depth by the ratio of the radii. The base area depends on the square of the radius.
            - value: R^2 * h / r^2
              why: That uses the ratio of the base areas upside down. Water in a wider pot is shallower.
        verify: near(integrate(f(s) = 2 * pi * s * answer, 0, R), integrate(g(s) = 2 * pi * s * h, 0, r))
        steps:
          - title: Find the quantity that pouring does not change
            text: |
              That is the water's volume. In cubic centimeters,
              $$V = \pi \times @{r}^2 \times @{h} = @{r^2 * h}\pi$$
          - title: Find the area that it now spreads over
            text: |
              The pot's base covers $\pi \times @{R}^2 = @{R^2}\pi$ cm².
          - title: Divide volume by base area
            text: |
              The factor $\pi$ cancels.
              $$\frac{@{r^2 * h}\pi}{@{R^2}\pi} = @{r^2 * h / R^2}\ \text{cm}$$
        takeaway: For a fixed volume in a cylinder, the depth falls with the square of the radius.
      - id: pyramid-surface-from-volume
        title: A pyramid's surface from its volume
        skill: 4
        kind: chain
        variants:
          - {s: 10, V: 400}
          - {s: 16, V: 512}
          - {s: 18, V: 1296}
        let:
          h: 3 * V / s^2
          l: hypot(h, s / 2)
        prompt: |
          A solid pyramid has a square base with sides of @{s} cm, and its tip is directly above the center of the base. Its volume is @{V} cm³. What is its total surface area, including the base?
        number:
          answer: s^2 + 2 * s * l
          unit: cm²
          slips:
            - value: s^2 + 2 * s * h
              why: That uses the pyramid's height for the faces. They lean, so their own height is the longer slant height.
            - value: 2 * s * l
              why: That is the four triangles without the square base.
            - value: s^2 + 4 * s * l
              why: That leaves the half out of the area of each triangular face.
        verify: 'H = V / integrate(f(z) = (s * z)^2, 0, 1); near(answer, s^2 + 2 * norm(cross([s, 0, 0], [s / 2, s / 2, H])))'
        steps:
          - title: Get the height from the volume
            text: |
              The base area is @{s^2} cm², and $V = \tfrac13 Bh$.
              $$h = \frac{3 \times @{V}}{@{s^2}} = @{h}\ \text{cm}$$
          - title: Find the slant height of a face
            text: |
              The middle of an edge is half a side, or @{s / 2} cm, from the center of the base.
              $$\ell = \sqrt{@{h}^2 + @{s / 2}^2} = @{l}\ \text{cm}$$
            figures:
              - alt: A vertical slice through the tip shows a right triangle with legs @{h} and @{s / 2}, and the slant height as its hypotenuse.
                diagram: |
                  line 0,0 @{-s / 2},0 0,@{h} gray
                  polygon 0,0 @{s / 2},0 0,@{h} "@{s / 2}" "slant" "@{h}" fill
                  rightangle @{s / 2},0 0,0 0,@{h}
                  height 150
          - title: Add the five faces
            text: |
              Each triangle has an area of $\tfrac12(@{s})(@{l}) = @{s * l / 2}$ cm².
              $$@{s^2} + 4 \times @{s * l / 2} = @{s^2 + 2 * s * l}\ \text{cm}^2$$
        takeaway: A square pyramid's height and half of its side are the legs that give its slant height.
      - id: sector-rolled-into-a-cone
        title: A cone made from a paper sector
        skill: 4
        kind: chain
        variants:
          - {R: 15, g: 216}
          - {R: 10, g: 288}
          - {R: 25, g: 216}
        let:
          r: R * g / 360
          h: sqrt(R^2 - r^2)
        prompt: |
          A paper sector has a radius of @{R} cm and a central angle of @{g}°. Its two straight edges are taped together, with no overlap, to make a right circular cone. How tall is the cone?
        figures:
          - alt: A sector with radius @{R} cm and a central angle of @{g} degrees.
            diagram: |
              sector 0,0 3 0..@{g} fill
              line 0,0 3,0 "@{R} cm" below
              angle 3,0 0,0 3<@{g} "@{g}°" reflex
              height 150
        number:
          answer: h
          unit: cm
          slips:
            - value: R
              why: The sector's radius becomes the slant height, which is longer than the cone's height.
            - value: r
              why: That is the radius of the cone's base, the other leg of the right triangle.
        verify: near(pi * sqrt(R^2 - answer^2) * R, pi * R^2 * g / 360)
        steps:
          - title: See what each part of the sector becomes
            text: |
              Its center becomes the tip, so its radius is the slant height. Its arc becomes the rim of the base, whose length in centimeters is
              $$\frac{@{g}}{360} \times @{2 * R}\pi = @{2 * r}\pi$$
          - title: Find the radius of the base
            text: |
              The rim is a full circle, so $2\pi r = @{2 * r}\pi$ and $r = @{r}$ cm.
          - title: Use the right triangle inside the cone
            text: |
              The slant height of @{R} cm is its hypotenuse.
              $$h = \sqrt{@{R}^2 - @{r}^2} = @{h}\ \text{cm}$$
        takeaway: When a sector is rolled into a cone, its radius becomes the slant height and its arc becomes the base's circumference.
  - id: spheres-and-scaling
    title: Spheres and Scaling
    cards:
      - title: A sphere needs only its radius
        text: |
          The surface area and volume of a sphere are
          $$S = 4\pi r^2 \qquad V = \tfrac43\pi r^3$$
          The exponent tells you which is which, since an area is in square units and a volume is in cubic units. With $r = 2$, the surface area is $16\pi$ and the volume is $\tfrac{32}{3}\pi$.

          A **hemisphere** is half of a sphere. Cutting a solid ball in two halves its volume, but it also exposes a new flat circle on each piece.
        figures:
          - alt: A sphere with its radius r drawn from the center to the equator.
            diagram: |
              circle 0,0 3 fill
              arc 0,0 3 180..360 ry=1.1
              arc 0,0 3 0..180 ry=1.1 dashed gray
              line 0,0 3,0 "r" orange above
              point 0,0
              height 130
      - title: Lengths, areas and volumes scale differently
        text: |
          Solids are **similar** when every length is multiplied by one scale factor $k$. An area is a product of two lengths, so it is multiplied by $k^2$. A volume is a product of three, so it is multiplied by $k^3$. For solid objects of one material, mass follows volume.

          Doubling a cube's edges gives 4 times the surface and 8 times the volume. To go between area and volume, first find $k$ with a square root or a cube root.
    problems:
      - id: four-scale-effects
        title: Four measures of an enlarged cone
        skill: 6
        variants:
          - {k: 3}
          - {k: 5}
        prompt: |
          A cone's radius and height are both multiplied by @{k}. Match each measure to what happens to it.
        match:
          - left: Circumference of the base
            right: Multiplied by @{k}
            why: A circumference is a length, even though it curves.
          - left: Area of the curved surface
            right: Multiplied by @{k^2}
            why: The radius and the slant height each contribute a factor of @{k}.
          - left: Volume
            right: Multiplied by @{k^3}
            why: The base area contributes @{k^2}, and the height contributes another @{k}.
          - left: Angle at the tip
            right: Unchanged
            why: The new cone has the same shape, so its angles are the same.
        steps:
          - title: Check whether the cones are similar
            text: |
              Both dimensions grow by the same factor, so the shape and its angles stay the same. Every length, including the circumference, is multiplied by @{k}.
          - title: Count the lengths multiplied in the area
            text: |
              The curved area $\pi r\ell$ uses the radius and the slant height, so it grows by $@{k}^2 = @{k^2}$.
          - title: Count them in the volume
            text: |
              The volume $\tfrac13\pi r^2h$ uses the radius twice and the height once, so it grows by $@{k}^3 = @{k^3}$.
        takeaway: Raise the scale factor to the power 1 for lengths, 2 for areas and 3 for volumes.
      - id: surface-of-half-a-ball
        title: The surface of half a ball
        skill: 5
        variants:
          - {d: 10}
          - {d: 14}
          - {d: 8}
        let:
          r: d / 2
        prompt: |
          A solid wooden ball with a **diameter** of @{d} cm is sawed in half. What is the total surface area of one half?
        choice:
          show: '$@{it}\pi$ cm²'
          right: {value: 3 * r^2}
          wrong:
            - value: 2 * r^2
              why: That is the dome alone, without the flat face made by the saw.
            - value: 4 * r^2
              why: That is the surface of the whole ball before it was cut.
            - value: 3 * d^2
              why: That puts the diameter into formulas that need the radius.
        verify: near(answer, integrate(f(t) = 2 * (d / 2)^2 * sin(t), 0, pi / 2) + integrate(g(s) = 2 * s, 0, d / 2))
        steps:
          - title: Find the curved part
            text: |
              The radius is @{r} cm, and the dome is half of a sphere's surface.
              $$\tfrac12 \times 4\pi \times @{r}^2 = @{2 * r^2}\pi$$
          - title: Find the face that the cut exposes
            text: |
              It is a circle with the same radius, so its area is $@{r^2}\pi$ cm².
          - title: Combine the two surfaces
            text: |
              Together they cover $@{2 * r^2}\pi + @{r^2}\pi = @{3 * r^2}\pi$ cm².
        takeaway: Cutting a solid creates new surface, so half of a ball has more than half of its surface area.
      - id: sphere-volume-from-surface
        title: A sphere's volume from its surface
        skill: 5
        kind: chain
        variants:
          - {S: 144}
          - {S: 324}
          - {S: 900}
        let:
          r: sqrt(S / 4)
        prompt: |
          A sphere has a surface area of $@{S}\pi$ cm². Its volume is $n\pi$ cm³. What is $n$?
        number:
          answer: 4 * r^3 / 3
          slips:
            - value: 32 * r^3 / 3
              why: That finds the radius from $\pi r^2$, the area of a circle. A sphere's surface is $4\pi r^2$.
            - value: 4 * r^2 / 3
              why: That squares the radius in the volume formula, which needs its cube.
        verify: near(answer, integrate(f(s) = 4 * s^2, 0, root(g(s) = 4 * s^2 - S, 0, 100)))
        steps:
          - title: Use the surface area to find the radius
            text: |
              Dividing $4\pi r^2 = @{S}\pi$ by $4\pi$ leaves $r^2 = @{r^2}$, so $r = @{r}$ cm.
          - title: Put the radius into the volume formula
            text: |
              Its cube is $@{r}^3 = @{r^3}$.
              $$V = \tfrac43\pi \times @{r^3} = @{4 * r^3 / 3}\pi$$
              So $n = @{4 * r^3 / 3}$.
          - title: Check by slicing the sphere into pyramids
            text: |
              Thin pyramids with their tips at the center have height $r$, and their bases cover the surface. So the volume should be a third of the surface area times the radius.
              $$\tfrac13 \times @{S}\pi \times @{r} = @{4 * r^3 / 3}\pi$$
        takeaway: The radius is the bridge between any two measurements of a sphere.
      - id: mass-from-painted-area
        title: The mass of a larger statue
        skill: 6
        kind: chain
        variants:
          - {A: 80, B: 180, m: 240}
          - {A: 90, B: 250, m: 270}
          - {A: 180, B: 320, m: 810}
        let:
          k: sqrt(B / A)
        prompt: |
          Two solid statues are similar and are made of the same metal. Their surface areas are @{A} cm² and @{B} cm². The smaller has a mass of @{m} g. What is the mass of the larger?
        number:
          answer: round(m * k^3, 6)
          unit: g
          slips:
            - value: m * B / A
              why: That scales the mass like an area. The statues are solid, so mass follows volume.
            - value: m * k
              why: That scales the mass like a length. The scale factor must be cubed.
        verify: near(cbrt(answer / m)^2 * A, B)
        steps:
          - title: Compare the areas
            text: |
              Their ratio is the square of the scale factor.
              $$k^2 = \frac{@{B}}{@{A}} = @{frac(B, A)}$$
          - title: Go through lengths to volumes
            text: |
              The square root gives $k = @{frac(k)}$, and cubing gives the ratio of the volumes, $k^3 = @{frac(k^3)}$.
          - title: Scale the mass
            text: |
              Each cubic centimeter of the metal has the same mass.
              $$@{m} \times @{frac(k^3)} = @{round(m * k^3)}\ \text{g}$$
        takeaway: To turn an area ratio into a volume ratio, take the square root and then cube.
      - id: ball-that-raises-the-water
        title: Measuring a ball by sinking it
        skill: 5
        kind: chain
        variants:
          - {R: 4, d: 2.25}
          - {R: 12, d: 2}
          - {R: 9, d: 1.5}
        let:
          W: R^2 * d
          r: round(cbrt(0.75 * W), 6)
        prompt: |
          A steel ball sinks completely in a cylindrical container of water with an inside radius of @{R} cm. The water level rises by @{d} cm, and none spills. What is the radius of the ball?
        number:
          answer: r
          unit: cm
          slips:
            - value: 0.75 * W
              why: That is the cube of the radius, so its cube root is still needed.
            - value: d / 2
              why: That makes the rise equal to the ball's diameter. The displaced water spreads across the whole container.
        verify: near(integrate(f(z) = answer^2 - z^2, -answer, answer) / R^2, d)
        steps:
          - title: Find the volume that the ball pushes aside
            text: |
              The rise is a short cylinder as wide as the container. In cubic centimeters,
              $$\pi \times @{R}^2 \times @{d} = @{W}\pi$$
          - title: Set it equal to the volume of a sphere
            text: |
              From $\tfrac43\pi r^3 = @{W}\pi$, cancel $\pi$ and multiply by $\tfrac34$.
              $$r^3 = \tfrac34 \times @{W} = @{0.75 * W}$$
          - title: Undo the cube
            text: |
              The radius is $\sqrt[3]{@{0.75 * W}} = @{r}$ cm. That is less than @{R} cm, so the ball does fit.
        takeaway: A sunken object's volume equals the container's base area times the rise in the water.
