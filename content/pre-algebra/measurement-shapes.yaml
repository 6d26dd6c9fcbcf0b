skills:
  - Find the perimeter of a polygon
  - Find areas of rectangles, parallelograms and triangles
  - Work with the circumference of a circle
  - Work with the area of a circle
  - Find the volume of a box
  - Use a net to find a box's surface area
lessons:
  - id: around-and-inside
    title: Around and Inside
    cards:
      - title: Perimeter goes around
        text: |
          The **perimeter** of a shape is the length of its whole outline, so add every side, even those with no label.

          A rectangle's opposite sides are equal. One that is 8 m by 3 m has a perimeter of
          $$2 \times (8 + 3) = 22\ \text{m}$$
          Matching tick marks on a figure show equal sides.
      - title: Area covers the inside
        text: |
          **Area** counts unit squares. A rectangle has base × height of them. So does a parallelogram, since a triangle cut from one end fits onto the other.

          A triangle is half of a parallelogram, so take half of base × height. The **height** is always measured at a right angle to the base, not along a slanted side.
        figures:
          - alt: A parallelogram with a dashed height drawn at a right angle to its base.
            diagram: |
              polygon 0,0 6,0 8,3 2,3 "base" "" "" "" fill
              line 2,3 2,0 "height" dashed right
              rightangle 2,3 2,0 6,0
              height 120
    problems:
      - id: house-outline
        title: Trim around a five-sided sign
        skill: 1
        variants:
          - {b: 16, w: 9, r: 10}
          - {b: 24, w: 15, r: 13}
          - {b: 30, w: 20, r: 17}
        let:
          top: w + sqrt(r^2 - (b / 2)^2)
        prompt: |
          Sides of this sign with matching ticks are equal. What is its perimeter?
        figures:
          - alt: A house-shaped sign has a base of @{b} cm, two equal upright sides of @{w} cm and two equal sloping sides of @{r} cm.
            diagram: |
              line 0,0 @{b},0 "@{b} cm" below
              line @{b},0 @{b},@{w} "@{w} cm" ticks=1 right
              line 0,0 0,@{w} ticks=1
              line 0,@{w} @{b / 2},@{top} "@{r} cm" ticks=2 above-left
              line @{b},@{w} @{b / 2},@{top} ticks=2
              height 160
        number:
          answer: b + 2 * w + 2 * r
          unit: cm
          slips:
            - value: b + w + r
              why: That adds only the three labeled sides, and the sign has five.
        verify: answer - w - r - r - w == b
        steps:
          - title: Fill in the unlabeled sides
            text: |
              The ticks show that the other upright is also @{w} cm and the other slope is also @{r} cm.
          - title: Add the two matching pairs
            text: |
              Together they make $2 \times (@{w} + @{r}) = @{2 * (w + r)}$ cm.
          - title: Close the outline with the base
            text: |
              That is the fifth side.
              $$@{2 * (w + r)} + @{b} = @{b + 2 * (w + r)}\ \text{cm}$$
        takeaway: Count a shape's sides, and make sure that you add that many lengths.
      - id: leaning-parallelogram
        title: The area of a parallelogram
        skill: 2
        variants:
          - {b: 9, h: 4, o: 3}
          - {b: 15, h: 8, o: 6}
          - {b: 20, h: 12, o: 5}
        let:
          s: sqrt(h^2 + o^2)
        prompt: |
          What is the area of this parallelogram?
        figures:
          - alt: A parallelogram has a base of @{b} m, a slanted side of @{s} m and a perpendicular height of @{h} m.
            diagram: |
              polygon 0,0 @{b},0 @{b + o},@{h} @{o},@{h} "@{b} m" "@{s} m" "" "" fill
              line @{o},@{h} @{o},0 "@{h} m" dashed right
              rightangle @{o},@{h} @{o},0 @{b},0
        choice:
          show: '@{it} m²'
          right: {value: b * h}
          wrong:
            - value: b * s
              why: That uses the slanted side, which is longer than the true height.
            - value: b * h / 2
              why: Halving is for a triangle. This shape is two such triangles.
            - value: 2 * (b + s)
              why: That is the distance around the shape.
        verify: answer == (b + o) * h - 2 * (o * h / 2)
        steps:
          - title: Pick out the height
            text: |
              It is the length that meets the base at a right angle, @{h} m. The slanted side is not needed.
          - title: Rearrange the shape into a rectangle
            text: |
              Cut along the dashed line and slide the triangle to the other end. That makes a rectangle @{b} m long and @{h} m high.
          - title: Count the rectangle's squares
            text: |
              Moving a piece did not change the area.
              $$@{b} \times @{h} = @{b * h}\ \text{m}^2$$
        takeaway: For area, use the height that is at a right angle to the base.
      - id: sail-height
        title: The height of a sail
        skill: 2
        variants:
          - {A: 21, b: 6}
          - {A: 18, b: 4}
          - {A: 30, b: 5}
        prompt: |
          A triangular sail has an area of @{A} m² and a base of @{b} m. What is its height?
        number:
          answer: 2 * A / b
          unit: m
          slips:
            - value: A / b
              why: That is the height of a rectangle with this area. A triangle must be twice as tall.
            - value: A / b / 2
              why: That halves again. To undo the formula's half, double.
        verify: b * answer / 2 == A
        steps:
          - title: Picture the rectangle with the same base and height
            text: |
              The sail has half of its area, so the rectangle has $2 \times @{A} = @{2 * A}$ m².
          - title: Divide by the base
            text: |
              The rectangle's area is base times height.
              $$@{2 * A} \div @{b} = @{2 * A / b}\ \text{m}$$
          - title: Check with the triangle's formula
            text: |
              It gives $\tfrac12 \times @{b} \times @{2 * A / b} = @{A}$, the area we were told.
        takeaway: To find a triangle's height, double its area before dividing by the base.
      - id: l-shaped-fence
        title: Fencing an L-shaped yard
        skill: 1
        kind: chain
        variants:
          - {a: 5, b: 4, c: 7, d: 6}
          - {a: 6, b: 3, c: 8, d: 5}
          - {a: 8, b: 6, c: 9, d: 7}
        prompt: |
          Every corner of this yard is a right angle. How long is a fence all the way around it?
        figures:
          - alt: From its top left corner, an L-shaped yard runs @{a} m right, @{b} m down, @{c} m right and @{d} m down. Its bottom and left sides have no label.
            diagram: |
              polygon 0,@{b + d} @{a},@{b + d} @{a},@{d} @{a + c},@{d} @{a + c},0 0,0 "@{a} m" "@{b} m" "@{c} m" "@{d} m" "" "" fill
              height 170
        number:
          answer: 2 * (a + b + c + d)
          unit: m
          slips:
            - value: a + b + c + d
              why: That leaves out the bottom and the left side, which are the longest.
        verify: answer == sum(abs([a, -b, c, -d, -a - c, b + d]))
        steps:
          - title: Work out the bottom from the sides that run the same way
            text: |
              The two upper edges together span the yard's full width: $@{a} + @{c} = @{a + c}$ m.
          - title: Do the same for the left side
            text: |
              The two drops on the right span its full height: $@{b} + @{d} = @{b + d}$ m.
          - title: Add all six sides
            text: |
              The fence crosses the full width twice and the full height twice.
              $$2 \times (@{a + c} + @{b + d}) = @{2 * (a + b + c + d)}\ \text{m}$$
        takeaway: In an L shape, each long side equals the two shorter sides that face it.
      - id: area-from-perimeter
        title: The area inside a fence
        skill: 2
        kind: chain
        variants:
          - {P: 34, L: 11}
          - {P: 46, L: 15}
          - {P: 28, L: 9}
        let:
          w: P / 2 - L
        prompt: |
          It takes @{P} m of fence to surround a rectangular pen that is @{L} m long. What is the pen's area?
        number:
          answer: L * w
          unit: m²
          slips:
            - value: L * (P - 2 * L)
              why: That gives all the leftover fence to one width. It has to make two.
        verify: 2 * (L + answer / L) == P
        steps:
          - title: Set aside the fence for the known sides
            text: |
              There are two lengths, so $@{P} - 2 \times @{L} = @{2 * w}$ m is left.
          - title: Share the rest between the other two sides
            text: |
              Each width is $@{2 * w} \div 2 = @{w}$ m.
          - title: Multiply the two dimensions
            text: |
              Now both are known.
              $$@{L} \times @{w} = @{L * w}\ \text{m}^2$$
        takeaway: One length and one width make half of a rectangle's perimeter.
  - id: circles
    title: Circles
    cards:
      - title: A little over three diameters
        text: |
          A circle's **radius** runs from its center to its edge. Its **diameter** goes all the way across, so it is twice as long.

          The distance around, the **circumference**, is always $\pi$ diameters, and $\pi$ is about 3.14. A plate 2 feet across measures about $3.14 \times 2 = 6.28$ feet around.
        figures:
          - alt: A circle with a diameter across it and a radius from its center.
            diagram: |
              circle 0,0 3
              line -3,0 3,0 "diameter" blue below
              line 0,0 3<75 "radius" orange left
              point 0,0
              height 150
      - title: A little over three squares
        text: |
          Draw a square whose side is the circle's radius $r$. The circle covers $\pi$ of those squares, so its area is $\pi r^2$.

          Square the radius first, and then multiply. With a radius of 7 cm, the area is about
          $$3.14 \times 49 = 153.86\ \text{cm}^2$$
    problems:
      - id: pond-edge
        title: The distance around a pond
        skill: 3
        variants:
          - {r: 5}
          - {r: 15}
          - {r: 8}
        prompt: |
          A circular pond has a radius of @{r} m. How far is it around the edge? Use 3.14 for $\pi$.
        number:
          answer: 6.28 * r
          decimals: 1
          unit: m
          slips:
            - value: 3.14 * r
              why: That multiplies the radius by $\pi$, which goes only halfway around.
            - value: 3.14 * r^2
              why: That is the area of the water's surface.
        verify: near(answer, 720 * r * sind(0.5), 0.001)
        steps:
          - title: Find the distance across
            text: |
              The diameter is two radii: $2 \times @{r} = @{2 * r}$ m.
          - title: Wrap it around the circle
            text: |
              The edge is $\pi$ times as long as the diameter.
              $$3.14 \times @{2 * r} \approx @{fix(6.28 * r, 1)}\ \text{m}$$
          - title: Check against a rough estimate
            text: |
              Three diameters would be @{6 * r} m, and the result is a little more.
        takeaway: Double the radius before multiplying by pi for a circumference.
      - id: pizza-area
        title: The area of a pizza
        skill: 4
        variants:
          - {d: 12}
          - {d: 10}
          - {d: 16}
        let:
          r: d / 2
        prompt: |
          A round pizza is @{d} inches across. What is its area, to the nearest square inch? Use 3.14 for $\pi$.
        choice:
          show: '@{fix(it, 0)} in²'
          right: {value: 3.14 * r^2}
          wrong:
            - value: 3.14 * d^2
              why: That squares the diameter, which makes the area four times too large.
            - value: 3.14 * d
              why: That is the length of the crust around the edge.
            - value: (3.14 * r)^2
              why: That squares $\pi$ along with the radius.
        verify: near(answer, integrate("2*pi*x", 0, d / 2), 0.001)
        steps:
          - title: Get the length that the area formula uses
            text: |
              The distance across is the diameter. The radius is $@{d} \div 2 = @{r}$ inches.
          - title: Make a square on the radius
            text: |
              Its area is $@{r}^2 = @{r^2}$ square inches.
          - title: Take pi of those squares
            text: |
              That many cover the circle.
              $$3.14 \times @{r^2} \approx @{fix(3.14 * r^2, 0)}\ \text{in}^2$$
        takeaway: Halve the diameter before you square it for an area.
      - id: area-from-a-tape
        title: Planning from a tape measurement
        skill: 4
        kind: chain
        prompt: |
          You measure around a round tree stump with a tape. Put the steps in order to get the area of its top.
        order:
          - text: Divide by $\pi$ to get the diameter
            why: The tape gives the circumference, which is $\pi$ diameters.
          - text: Halve the diameter
            why: The radius can be found only once the diameter is known.
          - text: Square the radius
            why: This needs the radius from the halving.
          - text: Multiply the square by $\pi$
            why: The circle covers $\pi$ of the squares just found.
        steps:
          - title: Find the length that links the two formulas
            text: |
              Area needs the radius, so work from the circumference toward it.
          - title: Undo the circumference formula
            text: |
              Suppose that the tape reads 314 cm. The diameter is $314 \div 3.14 = 100$ cm, so the radius is 50 cm.
          - title: Run the area formula forward
            text: |
              Square, and then multiply.
              $$3.14 \times 50^2 = 7850\ \text{cm}^2$$
        takeaway: Go through the radius to get from a circle's circumference to its area.
      - id: wheel-turns
        title: How far a wheel rolls
        skill: 3
        kind: chain
        variants:
          - {d: 60, n: 50}
          - {d: 70, n: 200}
          - {d: 50, n: 80}
        prompt: |
          A bicycle wheel has a diameter of @{d} cm. How many **meters** does it roll in @{n} full turns? Use 3.14 for $\pi$.
        number:
          answer: 3.14 * d * n / 100
          decimals: 1
          unit: m
          slips:
            - value: d * n / 100
              why: That moves the wheel one diameter each turn, but its whole rim rolls along the ground.
            - value: 6.28 * d * n / 100
              why: That doubles the @{d} cm as if it were the radius.
        verify: near(answer / (d / 200), n * 2 * pi, 0.001)
        steps:
          - title: Find the distance for one turn
            text: |
              Each point of the rim touches the road once, so a turn covers the circumference.
              $$3.14 \times @{d} = @{3.14 * d}\ \text{cm}$$
          - title: Change to meters
            text: |
              A meter is 100 cm, so that is @{3.14 * d / 100} m.
          - title: Multiply by the turns
            text: |
              Every turn adds the same distance.
              $$@{n} \times @{3.14 * d / 100} = @{fix(3.14 * d * n / 100, 1)}\ \text{m}$$
        takeaway: A rolling wheel moves forward one circumference with each turn.
      - id: dry-corners
        title: Lawn that a sprinkler misses
        skill: 4
        kind: chain
        variants:
          - {s: 10}
          - {s: 20}
          - {s: 12}
        let:
          wet: 3.14 * (s / 2)^2
        prompt: |
          A sprinkler waters a circle that just touches each side of a square lawn. What area of the lawn stays dry? Use 3.14 for $\pi$.
        figures:
          - alt: A circle fits exactly inside a square whose side is @{s} m.
            diagram: |
              circle 3,3 3 fill
              rect 0,0 6,6 "@{s} m" "" "" ""
              point 3,3
              height 160
        number:
          answer: s^2 - wet
          decimals: 1
          unit: m²
          slips:
            - value: wet
              why: That is the area that gets watered.
            - value: s^2 - 3.14 * s
              why: That subtracts the circle's circumference, which is a length and not an area.
        verify: near(answer / s^2, 1 - pi / 4, 0.003)
        steps:
          - title: Find the circle's radius from the square
            text: |
              The circle reaches from side to side, so its diameter is @{s} m and its radius is @{s / 2} m.
          - title: Find the watered area
            text: |
              That is the whole circle.
              $$3.14 \times @{s / 2}^2 = @{wet}\ \text{m}^2$$
          - title: Remove it from the lawn
            text: |
              The four corners are whatever the circle leaves.
              $$@{s}^2 - @{wet} \approx @{fix(s^2 - wet, 1)}\ \text{m}^2$$
        takeaway: Find an awkward area by subtracting one simple shape from another.
  - id: boxes
    title: Filling and Wrapping Boxes
    cards:
      - title: Volume counts cubes
        text: |
          **Volume** is the number of unit cubes that fill a solid. A box 5 cm long and 2 cm wide holds 10 centimeter cubes in each layer. If it is 3 cm high, there are 3 layers.
          $$5 \times 2 \times 3 = 30\ \text{cm}^3$$
          So volume is the area of the base times the height.
      - title: A net shows every face
        text: |
          Unfold a closed box and you get its **net**: six rectangles in three matching pairs. Their total area is the box's **surface area**, in square units.

          For the box that is 5 cm by 2 cm by 3 cm, the pairs have areas of 10, 15 and 6 each.
          $$2 \times (10 + 15 + 6) = 62\ \text{cm}^2$$
    problems:
      - id: crate-volume
        title: The volume of a crate
        skill: 5
        variants:
          - {a: 6, b: 4, c: 3}
          - {a: 8, b: 5, c: 2}
          - {a: 7, b: 3, c: 4}
        prompt: |
          A crate is @{a} ft long, @{b} ft wide and @{c} ft high. What is its volume?
        choice:
          show: '@{it} ft³'
          right: {value: a * b * c}
          wrong:
            - value: a + b + c
              why: Adding the edges gives a length, not a number of cubes.
            - value: a * b
              why: That many cubes cover only the floor of the crate.
            - value: 2 * (a * b + b * c + a * c)
              why: That is the area of its six faces, not the space inside.
        verify: answer / c / b == a
        steps:
          - title: Cover the floor with unit cubes
            text: |
              It takes @{b} rows of @{a}, which is $@{a} \times @{b} = @{a * b}$ cubes.
          - title: Stack layers to the top
            text: |
              Each layer is one foot thick, so @{c} of them fit.
              $$@{a * b} \times @{c} = @{a * b * c}\ \text{ft}^3$$
          - title: Check by slicing another way
            text: |
              An end of the crate holds $@{b} \times @{c} = @{b * c}$ cubes, and @{a} such slices also make @{a * b * c}.
        takeaway: A box's volume is one layer of cubes times the number of layers.
      - id: unfolded-box
        title: Surface area from a net
        skill: 6
        variants:
          - {a: 6, b: 3, c: 5}
          - {a: 7, b: 4, c: 5}
          - {a: 8, b: 4, c: 6}
        let:
          half: a * b + b * c + a * c
        prompt: |
          This net folds into a closed box. Lengths are in centimeters. What is the box's surface area?
        figures:
          - alt: A net has two rectangles of @{a} by @{c}, two of @{b} by @{c} and two of @{a} by @{b}.
            diagram: |
              rect 0,0 @{a},@{c} "" "" "" "@{c}" fill
              rect @{a},0 @{a + b},@{c} fill green
              rect @{a + b},0 @{2 * a + b},@{c} fill
              rect @{2 * a + b},0 @{2 * a + 2 * b},@{c} fill green
              rect 0,@{c} @{a},@{c + b} "" "" "@{a}" "@{b}" fill orange
              rect 0,@{-b} @{a},0 fill orange
        number:
          answer: 2 * half
          unit: cm²
          slips:
            - value: half
              why: That counts one face of each size, and there are two.
            - value: a * b * c
              why: That is the volume of the folded box.
        verify: answer == (2 * a + 2 * b) * (c + 2 * b) - 2 * b * (a + 2 * b)
        steps:
          - title: Sort the faces into matching pairs
            text: |
              Edges that meet when folded are equal. So the faces are @{a} by @{c}, @{a} by @{b} and @{b} by @{c}, with two of each.
          - title: Find the area of each kind
            text: |
              Every face is a rectangle.
              $$\begin{aligned} @{a} \times @{c} &= @{a * c} \\ @{a} \times @{b} &= @{a * b} \\ @{b} \times @{c} &= @{b * c} \end{aligned}$$
          - title: Count all six faces
            text: |
              Add the three and double the total.
              $$2 \times @{half} = @{2 * half}\ \text{cm}^2$$
        takeaway: A closed box has three pairs of matching faces.
      - id: open-planter
        title: Lining a box with no lid
        skill: 6
        variants:
          - {a: 5, b: 3, c: 2}
          - {a: 6, b: 4, c: 3}
          - {a: 8, b: 3, c: 2}
        let:
          walls: 2 * (a + b) * c
        prompt: |
          The inside of a planter is @{a} ft long, @{b} ft wide and @{c} ft deep, with an open top. How much plastic does it take to line its floor and walls?
        number:
          answer: walls + a * b
          unit: ft²
          slips:
            - value: walls + 2 * a * b
              why: That includes a lid, which the planter does not have.
            - value: walls
              why: That covers the walls but not the floor.
        verify: answer == (a + 2 * c) * (b + 2 * c) - 4 * c^2
        steps:
          - title: Picture the net
            text: |
              Fold the four walls down flat around the floor. That makes five faces, not six.
          - title: Add the walls
            text: |
              There are two long walls and two short ones, all @{c} ft tall.
              $$2(@{a} \times @{c}) + 2(@{b} \times @{c}) = @{walls}$$
          - title: Add the floor once
            text: |
              It has no partner on top.
              $$@{walls} + @{a} \times @{b} = @{walls + a * b}\ \text{ft}^2$$
        takeaway: List the faces that an object really has before adding their areas.
      - id: water-depth
        title: The depth of water in a tank
        skill: 5
        kind: chain
        variants:
          - {a: 50, b: 30, L: 36}
          - {a: 40, b: 25, L: 18}
          - {a: 60, b: 40, L: 84}
        prompt: |
          A fish tank's base is @{a} cm by @{b} cm. How deep is the water when it holds @{L} liters? A liter is 1000 cm³.
        number:
          answer: 1000 * L / (a * b)
          unit: cm
          slips:
            - value: L / (a * b)
              why: That divides liters by square centimeters. The volume must be in cubic centimeters first.
            - value: 1000 * L / a
              why: That spreads the water along the length only, and not across the width.
        verify: near((a / 10) * (b / 10) * (answer / 10), L)
        steps:
          - title: Match the volume's unit to the lengths
            text: |
              The water fills $@{L} \times 1000 = @{commas(1000 * L)}$ centimeter cubes.
          - title: Find how much one layer takes
            text: |
              A layer 1 cm deep covers the base: $@{a} \times @{b} = @{a * b}$ cubes.
          - title: Count the layers
            text: |
              Each adds a centimeter of depth.
              $$@{commas(1000 * L)} \div @{a * b} = @{1000 * L / (a * b)}\ \text{cm}$$
        takeaway: Divide a box's volume by the area of its base to get its height.
      - id: packing-blocks
        title: Packing cubes into a box
        skill: 5
        kind: chain
        variants:
          - {a: 20, b: 12, c: 10, s: 4}
          - {a: 18, b: 12, c: 8, s: 3}
          - {a: 25, b: 20, c: 17, s: 5}
        let:
          n: floor(c / s)
          layer: a * b / s^2
        prompt: |
          The inside of a box is @{a} cm by @{b} cm, and @{c} cm high. How many wooden cubes with @{s} cm edges can be stacked in it with the lid shut?
        number:
          answer: layer * n
          slips:
            - value: floor(a * b * c / s^3)
              why: Dividing the volumes uses all the space, but the gap at the top is too thin for a cube.
            - value: layer * (n + 1)
              why: That rounds the layers up, and then the lid would not shut.
        verify: answer == prod(map([a, b, c], f(x) = countOf(g(k) = k * s <= x, 1, 30)))
        steps:
          - title: Fit cubes along the floor's edges
            text: |
              There is room for $@{a} \div @{s} = @{a / s}$ one way and $@{b} \div @{s} = @{b / s}$ the other, so a layer has @{layer}.
          - title: Count only whole layers
            text: |
              A stack of @{n} layers is @{n * s} cm high. Another would reach @{(n + 1) * s} cm, which is too tall.
          - title: Multiply by the layers
            text: |
              The last @{c - n * s} cm of height stays empty.
              $$@{layer} \times @{n} = @{layer * n}$$
        takeaway: To pack solid objects, count how many fit along each edge.
