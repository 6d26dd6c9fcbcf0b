skills:
  - Use the sum of a polygon's interior angles
  - Count a regular polygon's sides from its exterior angle
  - Find sides, angles and diagonals of a parallelogram
  - Identify a quadrilateral from its diagonals
  - Find lengths and angles in trapezoids and kites
  - Prove a quadrilateral's type with slopes and distances
lessons:
  - id: polygon-angles
    title: Angles of Polygons
    cards:
      - title: Cut the polygon into triangles
        text: |
          A polygon is **convex** if it has no dents. The diagonals from one vertex cut a convex polygon with $n$ sides into $n - 2$ triangles, so its interior angles total
          $$(n - 2) \times 180^\circ$$
          The seven-sided polygon shown makes 5 triangles, for a total of 900°. A pentagon has 5 sides, a hexagon 6, an octagon 8 and a decagon 10.
        figures:
          - alt: Diagonals from one vertex cut a seven-sided polygon into five triangles.
            diagram: |
              polygon 0,0 3,-1 6,0 7,2.2 5,4 2,4.2 -0.5,2.4 fill
              line 6,0 0,0 7,2.2 dashed orange
              line 5,4 0,0 2,4.2 dashed orange
              height 130
      - title: Exterior angles make one full turn
        text: |
          Walk around a convex polygon, and at each corner you turn through an **exterior angle**. These turns total 360°, whatever the number of sides. Each is the supplement of the interior angle beside it.

          A **regular** polygon has equal sides and equal angles, so
          $$n = \frac{360^\circ}{\text{exterior angle}}$$
          An exterior angle of 10° means 36 sides, with interior angles of 170°.
        figures:
          - alt: At one corner of a polygon, a side is extended. The exterior angle lies between that extension and the next side.
            diagram: |
              line -1,2 0,0 4,0 5.5,2
              line 4,0 7.5,0 dashed gray
              angle 7,0 4,0 5.5,2
              text 6.4,0.7 "exterior" orange
              text 3,0.7 "interior"
              height 90
    problems:
      - id: last-angle-of-a-pentagon
        title: The missing angle of a pentagon
        skill: 1
        variants:
          - {a: 95, b: 110, c: 120, d: 88}
          - {a: 102, b: 90, c: 135, d: 115}
          - {a: 125, b: 84, c: 118, d: 100}
        let:
          S: a + b + c + d
        prompt: |
          Four interior angles of a pentagon measure @{a}°, @{b}°, @{c}° and @{d}°. What is the fifth?
        number:
          answer: 540 - S
          unit: °
          slips:
            - value: '108'
              why: That is each angle of a regular pentagon, but these angles are not all equal.
            - value: 720 - S
              why: That uses four triangles. A pentagon splits into only three.
        verify: near(sum(180 - [a, b, c, d, answer]), 360)
        steps:
          - title: Find the total for five sides
            text: |
              Two diagonals from one vertex cut a pentagon into three triangles.
              $$3 \times 180^\circ = 540^\circ$$
          - title: Add the known angles
            text: |
              In degrees, they use up
              $$@{a} + @{b} + @{c} + @{d} = @{S}$$
          - title: Give the remainder to the last angle
            text: |
              It measures $540^\circ - @{S}^\circ = @{540 - S}^\circ$.
        takeaway: A polygon's angle sum depends only on its number of sides, whether or not it is regular.
      - id: sides-from-an-interior-angle
        title: Counting sides from one angle
        skill: 2
        variants:
          - {g: 156}
          - {g: 140}
          - {g: 162}
        prompt: |
          Each interior angle of a regular polygon measures @{g}°. How many sides does the polygon have?
        number:
          answer: 360 / (180 - g)
          slips:
            - value: 180 - g
              why: That is the exterior angle in degrees. Count how many of those make a full turn.
            - value: 180 / (180 - g)
              why: That makes the exterior angles total 180°, but a trip around the polygon is a full 360°.
        verify: near((answer - 2) * 180, answer * g)
        steps:
          - title: Switch to the exterior angle
            text: |
              It forms a linear pair with the interior angle.
              $$180^\circ - @{g}^\circ = @{180 - g}^\circ$$
          - title: Count the turns in a full circuit
            text: |
              There is one equal turn for each side, and they total 360°.
              $$n = \frac{360}{@{180 - g}} = @{360 / (180 - g)}$$
          - title: Check with the interior total
            text: |
              A polygon with @{360 / (180 - g)} sides splits into @{360 / (180 - g) - 2} triangles, and sharing their angles equally returns the given measure.
              $$\frac{@{360 / (180 - g) - 2} \times 180^\circ}{@{360 / (180 - g)}} = @{g}^\circ$$
        takeaway: Exterior angles are the quick route to a side count, because their total is always 360°.
      - id: clues-to-polygons
        title: Four clues to four polygons
        skill: 1
        prompt: |
          Each clue describes a regular polygon. Match it to the number of sides.
        match:
          - left: Interior angles total 1080°
            right: 8 sides
            why: That total is 6 triangles, and a polygon has two more sides than triangles.
          - left: Each exterior angle is 36°
            right: 10 sides
            why: Ten turns of 36° make 360°.
          - left: Interior total is twice the exterior total
            right: 6 sides
            why: Twice 360° is 720°, which is 4 triangles.
          - left: Each interior angle equals each exterior angle
            right: 4 sides
            why: Two equal angles in a linear pair are 90° each, and four such turns make 360°.
        steps:
          - title: Turn each total into a number of triangles
            text: |
              The exterior total is 360°, so twice it is 720°. The two totals make $1080 \div 180 = 6$ and $720 \div 180 = 4$ triangles. Adding 2 gives 8 sides and 6 sides.
          - title: Turn the given exterior angle into a number of turns
            text: |
              An exterior angle of 36° gives $360 \div 36 = 10$ sides.
          - title: Use the linear pair at a corner
            text: |
              The interior and exterior angles total 180°. If they are equal, each is 90°, which gives $360 \div 90 = 4$ sides.
        takeaway: Divide an interior total by 180° and add 2, or divide 360° by one exterior angle.
      - id: two-angle-sizes
        title: A polygon with two sizes of angle
        skill: 1
        kind: chain
        variants:
          - {n: 6, k: 2, d: 30}
          - {n: 8, k: 3, d: 16}
          - {n: 5, k: 2, d: 25}
        let:
          S: 180 * (n - 2)
          X: (S - k * d) / n
        prompt: |
          A convex polygon has @{n} sides. Of its interior angles, @{n - k} are equal, and each of the other @{k} is @{d}° larger than those. What is the measure of one of the **larger** angles?
        choice:
          show: '@{round(it)}°'
          right: {value: X + d}
          wrong:
            - value: X
              why: That is one of the smaller angles. The larger ones have @{d}° more.
            - value: S / n + d
              why: That adds @{d}° to the angle of a regular polygon, which would push the total above @{S}°.
            - value: (360 - k * d) / n + d
              why: That makes the interior angles total 360°, which is true only of a quadrilateral.
        verify: near(k * (180 - answer) + (n - k) * (180 - answer + d), 360)
        steps:
          - title: Find the total of the interior angles
            text: |
              With @{n} sides there are @{n - 2} triangles.
              $$@{n - 2} \times 180^\circ = @{S}^\circ$$
          - title: Write that total with one unknown
            text: |
              Let each smaller angle have $x$ degrees.
              $$\begin{aligned} @{n - k}x + @{k}(x + @{d}) &= @{S} \\ @{n}x + @{k * d} &= @{S} \\ x &= @{X} \end{aligned}$$
          - title: Move up to the larger angle
            text: |
              It measures $@{X}^\circ + @{d}^\circ = @{X + d}^\circ$.
        takeaway: When a polygon's angles are related, write them all with one variable and set their sum to the known total.
      - id: third-tile-at-a-corner
        title: The tile that fills a gap
        skill: 2
        kind: chain
        variants:
          - {p: 4, q: 6, P: square, Q: regular hexagon}
          - {p: 4, q: 5, P: square, Q: regular pentagon}
          - {p: 3, q: 10, P: regular triangle, Q: regular decagon}
        let:
          a: 180 - 360 / p
          b: 180 - 360 / q
          g: 360 - a - b
        prompt: |
          Three flat tiles meet at one point, with a corner of each there and no gap or overlap. One is a @{P}, one is a @{Q} (@{q} sides), and the third is also a regular polygon. How many sides does the third tile have?
        number:
          answer: 360 / (180 - g)
          slips:
            - value: g
              why: That is the third tile's interior angle in degrees, not its number of sides.
            - value: 180 - g
              why: That is the third tile's exterior angle, which must still be divided into 360°.
        verify: near(1 / p + 1 / q + 1 / answer, 1 / 2)
        steps:
          - title: Find the corner angles of the known tiles
            text: |
              Each interior angle is 180° minus the exterior angle.
              $$180^\circ - \frac{360^\circ}{@{p}} = @{a}^\circ$$
              $$180^\circ - \frac{360^\circ}{@{q}} = @{b}^\circ$$
          - title: Find the angle left for the third tile
            text: |
              The angles around a point total 360°.
              $$360^\circ - @{a}^\circ - @{b}^\circ = @{g}^\circ$$
            figures:
              - alt: Three tile edges leave one point, making angles of @{a}, @{b} and @{g} degrees.
                diagram: |
                  line 3<0 0,0 3<@{a}
                  line 0,0 3<@{a + b}
                  text 1.4<@{a / 2} "@{a}°"
                  text 1.2<@{a + b / 2} "@{b}°"
                  text 1.1<@{-g / 2} "@{g}°" orange
                  height 130
          - title: Count that tile's sides
            text: |
              Its exterior angle is $180^\circ - @{g}^\circ = @{180 - g}^\circ$, so
              $$n = \frac{360}{@{180 - g}} = @{360 / (180 - g)}$$
        takeaway: Tiles fit around a point exactly when their interior angles there total 360°.
  - id: parallelograms
    title: Parallelograms and Their Diagonals
    cards:
      - title: What every parallelogram has
        text: |
          A **parallelogram** has two pairs of parallel sides. Its opposite sides are equal, and so are its opposite angles. Neighboring angles are same-side interior angles, so they total 180°. Its diagonals **bisect each other**, though they need not be equal.

          Vertices are named in order around the figure. In $ABCD$, if $m\angle A = 60^\circ$, then $C$ is 60° too, while $B$ and $D$ are 120°.

          Any segment joining two parallel sides makes equal alternate interior angles. If that gives a triangle two equal angles, the sides opposite them are equal.
        figures:
          - alt: The diagonals of parallelogram ABCD cross, and each is marked as cut into two equal halves.
            diagram: |
              point A 0,0 nodot
              point B 6,0 nodot
              point C 7.8,3.118 nodot
              point D 1.8,3.118 nodot
              point E (A+C)/2 hidden
              polygon A B C D
              line A E ticks=1 blue
              line E C ticks=1 blue
              line B E ticks=2 orange
              line E D ticks=2 orange
              height 130
      - title: Diagonals reveal the type
        text: |
          If a quadrilateral's diagonals bisect each other, it is a parallelogram. Once that is known, more can follow.

          | Diagonals are also | Type |
          |---|---|
          | Equal | Rectangle |
          | Perpendicular | Rhombus |
          | Both | Square |

          A **rectangle** has four right angles, and a **rhombus** has four equal sides. If the diagonals are perpendicular but only one is bisected, the figure is a **kite**, with two pairs of equal neighboring sides.
    problems:
      - id: neighboring-angles
        title: A third angle of a parallelogram
        skill: 3
        variants:
          - {a: 2, b: 10, c: 4, d: 4}
          - {a: 3, b: 14, c: 6, d: 14}
          - {a: 2, b: 8, c: 6, d: 20}
        let:
          X: (180 - b + d) / (a + c)
          t: a * X + b
        prompt: |
          In parallelogram $ABCD$, $m\angle A = (@{a}x + @{b})^\circ$ and $m\angle B = (@{c}x - @{d})^\circ$. What is $m\angle C$?
        figures:
          - alt: Parallelogram ABCD, with A next to B and opposite C.
            diagram: |
              point A 0,0 nodot
              point B 6,0 nodot
              point C B+3.2<@{t} nodot
              point D 3.2<@{t} nodot
              polygon A B C D fill
              height 120
        number:
          answer: t
          unit: °
          slips:
            - value: 180 - t
              why: That is the measure at $B$ and $D$. Angle $C$ is opposite angle $A$.
            - value: a * (b + d) / (c - a) + b
              why: That sets angles $A$ and $B$ equal, but they are neighbors and not opposites.
        verify: near(2 * answer + 2 * (c * (answer - b) / a - d), 360)
        steps:
          - title: Relate the two given corners
            text: |
              Side $AB$ is a transversal of the parallel sides $AD$ and $BC$, so the angles at its ends are supplementary.
              $$(@{a}x + @{b}) + (@{c}x - @{d}) = 180$$
          - title: Solve the equation
            text: |
              Collecting terms gives $@{a + c}x = @{180 - b + d}$, so $x = @{X}$.
          - title: Use the opposite corner
            text: |
              Angle $C$ equals angle $A$, which has $@{a}(@{X}) + @{b} = @{t}$ degrees.
        takeaway: In a parallelogram, neighboring angles are supplementary and opposite angles are equal.
      - id: two-crossed-sticks
        title: Shapes from two crossed sticks
        skill: 4
        prompt: |
          Two sticks are crossed, and a string around their four ends makes a quadrilateral. Each list gives the two pieces of one stick, the two pieces of the other, and the angle at the crossing. Match it to the most specific name for the shape.
        match:
          - left: 5 and 5; 5 and 5; 60°
            right: Rectangle
            why: The diagonals bisect each other and are equal, but they are not perpendicular.
          - left: 3 and 3; 5 and 5; 90°
            right: Rhombus
            why: The diagonals bisect each other at right angles, but they are not equal.
          - left: 3 and 3; 5 and 5; 60°
            right: Parallelogram
            why: The diagonals bisect each other, but they are neither equal nor perpendicular.
          - left: 5 and 5; 3 and 7; 90°
            right: Kite
            why: The diagonals are perpendicular, but only one of them is bisected.
        steps:
          - title: Check whether both sticks are cut in half
            text: |
              The sticks are the diagonals. In three cases both are bisected, so those shapes are parallelograms. With pieces of 3 and 7, one stick is the perpendicular bisector of the other but is not itself bisected, which makes a kite.
          - title: Among the parallelograms, compare the lengths
            text: |
              Two sticks of length 10 are equal diagonals, which make a rectangle.
          - title: Then look at the crossing angle
            text: |
              Sticks of lengths 6 and 10 make a rhombus when they cross at 90°. At 60° they make only a parallelogram.
        takeaway: Ask whether the diagonals bisect each other before asking whether they are equal or perpendicular.
      - id: diagonals-with-two-unknowns
        title: A diagonal from two equations
        skill: 3
        kind: chain
        variants:
          - {a: 3, b: 8}
          - {a: 2, b: 10}
          - {a: 4, b: 14}
        let:
          X: a + b / 2
        prompt: |
          The diagonals of parallelogram $ABCD$ cross at $E$. Given $AE = x + @{a}$, $EC = y$, $BE = 4x - @{b}$ and $ED = 2y$, how long is diagonal $BD$?
        figures:
          - alt: The diagonals AC and BD of parallelogram ABCD cross at E.
            diagram: |
              point A 2<235 nodot
              point B 4<-24.2 nodot
              point C 2<55 nodot
              point D 4<155.8 nodot
              point E 0,0 above
              polygon A B C D
              line A C blue
              line B D blue
              height 130
        number:
          answer: 4 * (X + a)
          slips:
            - value: 2 * (X + a)
              why: That is only one half of $BD$, from a vertex to $E$.
            - value: X
              why: That is $x$, not the length of a diagonal.
        verify: near((answer / 2 + b) / 4 + a, answer / 4)
        steps:
          - title: Pair the halves that must be equal
            text: |
              Each diagonal is bisected, so $AE = EC$ and $BE = ED$.
              $$\begin{aligned} x + @{a} &= y \\ 4x - @{b} &= 2y \end{aligned}$$
          - title: Substitute one equation into the other
            text: |
              Replacing $y$ leaves one unknown.
              $$\begin{aligned} 4x - @{b} &= 2x + @{2 * a} \\ 2x &= @{2 * a + b} \end{aligned}$$
              So $x = @{X}$ and $y = @{X + a}$.
          - title: Build the whole diagonal
            text: |
              One half is $ED = 2(@{X + a}) = @{2 * (X + a)}$, so
              $$BD = 2 \times @{2 * (X + a)} = @{4 * (X + a)}$$
        takeaway: A parallelogram's diagonals give two equations, each between the halves of the same diagonal.
      - id: equal-and-perpendicular-diagonals
        title: What two facts about diagonals prove
        skill: 4
        kind: chain
        prompt: |
          All that is known about a convex quadrilateral is that its diagonals are equal and perpendicular. Which conclusion is correct?
        choice:
          right: It need not be a parallelogram
          wrong:
            - text: It must be a square
              why: A square does have such diagonals, but they also bisect each other, and that is not given.
            - text: It must be a rhombus, but need not be a square
              why: Perpendicular diagonals prove a rhombus only in a figure that is already known to be a parallelogram.
            - text: It must be a rectangle, but need not be a square
              why: Equal diagonals prove a rectangle only when they also bisect each other.
        steps:
          - title: Compare the facts with the full tests
            text: |
              The diagonal tests for a rectangle, a rhombus and a square all require diagonals that bisect each other. Nothing here says where they cross.
          - title: Try to build a counterexample
            text: |
              Cross two sticks of length 8 at right angles, cutting one into 2 and 6 and the other into 3 and 5.
            figures:
              - alt: Two perpendicular diagonals, cut into 2 and 6 and into 3 and 5, make a lopsided quadrilateral.
                diagram: |
                  polygon -2,0 0,-3 6,0 0,5
                  line -2,0 6,0 blue
                  line 0,-3 0,5 blue
                  rightangle 6,0 0,0 0,5
                  height 140
          - title: Classify the result
            text: |
              Its diagonals are equal and perpendicular, but they do not bisect each other. So it is not a parallelogram of any kind.
        takeaway: Equal or perpendicular diagonals identify a special parallelogram only if they also bisect each other.
      - id: bisector-in-a-parallelogram
        title: A perimeter from an angle bisector
        skill: 3
        kind: chain
        variants:
          - {p: 7, q: 4}
          - {p: 6, q: 5}
          - {p: 9, q: 3}
        prompt: |
          In parallelogram $ABCD$, the bisector of $\angle A$ meets side $DC$ at $E$. If $DE = @{p}$ and $EC = @{q}$, what is the perimeter of the parallelogram?
        figures:
          - alt: In parallelogram ABCD, a segment from A meets the top side DC at E. DE is @{p} and EC is @{q}.
            diagram: |
              point A 0,0 nodot
              point B @{p + q},0 nodot
              point D @{p}<62 nodot
              point C B+@{p}<62 nodot
              point E D+@{p},0 above
              line D A B C
              line D E "@{p}" above
              line E C "@{q}" above
              line A E blue
              height 160
        choice:
          show: '@{it}'
          right: {value: 4 * p + 2 * q}
          wrong:
            - value: 4 * (p + q)
              why: That makes all four sides equal. A bisector shows a rhombus only if it passes through the opposite vertex.
            - value: 2 * p + 4 * q
              why: That makes $AD$ equal to $EC$. The isosceles triangle is $ADE$, so $AD$ equals $DE$.
            - value: 2 * p + q
              why: That adds one long side and one short side, which is half of the perimeter.
        verify: 'D = polar(answer / 2 - p - q, 70); near(im(D) / tand(35) - re(D), p)'
        steps:
          - title: Carry an angle across the parallel sides
            text: |
              $AE$ is a transversal of $AB$ and $DC$, so $\angle BAE$ and $\angle DEA$ are equal alternate interior angles.
          - title: Look for a special triangle
            text: |
              The bisector makes $\angle DAE$ equal to $\angle BAE$ as well. So $\triangle ADE$ has equal angles at $A$ and $E$, and the sides opposite them match: $AD = DE = @{p}$.
          - title: Add all four sides
            text: |
              The long sides are $@{p} + @{q} = @{p + q}$ each.
              $$2(@{p}) + 2(@{p + q}) = @{4 * p + 2 * q}$$
        takeaway: An angle bisector that crosses parallel lines creates an isosceles triangle.
  - id: trapezoids-kites-coordinates
    title: Trapezoids, Kites and Coordinates
    cards:
      - title: Trapezoids and kites
        text: |
          In this course a **trapezoid** has exactly one pair of parallel sides, its bases. The two angles on each leg total 180°. If the legs are equal, it is **isosceles**, and the two angles on each base are equal. The **midsegment** joins the midpoints of the legs, and its length is the average of the bases. Bases of 4 and 10 give 7.

          A **kite** has two pairs of equal neighboring sides. The two angles where unequal sides meet are equal.
        figures:
          - alt: A trapezoid with bases 10 and 4 has a midsegment of 7. Beside it, a kite has its left and right angles marked equal.
            diagram: |
              polygon 0,0 10,0 6,6 2,6 "10" "" "4" ""
              line 1,3 8,3 "7" blue above
              polygon 15,-0.5 18,4.5 15,6.5 12,4.5
              angle 15,-0.5 18,4.5 15,6.5
              angle 15,-0.5 12,4.5 15,6.5
              height 140
      - title: Let the coordinates prove it
        text: |
          A sketch can mislead, so calculate. Sides with equal slopes are **parallel**. Sides whose slopes multiply to $-1$, such as $\tfrac25$ and $-\tfrac52$, are **perpendicular**. The distance formula shows whether sides are **equal**.

          Start with the slopes of opposite sides. One parallel pair makes a trapezoid, and two make a parallelogram. A parallelogram with a right angle is a rectangle, and one with two equal neighboring sides is a rhombus. With both, it is a square.
    problems:
      - id: base-from-a-midsegment
        title: A trapezoid's other base
        skill: 5
        variants:
          - {a: 9, m: 14}
          - {a: 12, m: 17}
          - {a: 8, m: 13}
        let:
          b: 2 * m - a
        prompt: |
          In trapezoid $ABCD$, $M$ and $N$ are the midpoints of the legs. If $DC = @{a}$ and $MN = @{m}$, what is $AB$?
        figures:
          - alt: Trapezoid ABCD has top base DC of length @{a}, midsegment MN of length @{m}, and bottom base AB.
            diagram: |
              point A 0,0 nodot
              point B @{b},0 nodot
              point C @{3 + a},9 nodot
              point D 3,9 nodot
              point M (A+D)/2 left
              point N (B+C)/2 right
              polygon A B C D "" "" "@{a}" ""
              line M N "@{m}" blue above
              height 150
        number:
          answer: b
          slips:
            - value: (a + m) / 2
              why: That averages the two given lengths, but @{m} is already the average of the bases.
            - value: 2 * m
              why: That is the sum of the two bases, so $DC$ must still be taken away.
        verify: near(norm(([answer, 0] + [3 + a, 5]) / 2 - [3, 5] / 2), m)
        steps:
          - title: Relate the midsegment to the bases
            text: |
              It lies halfway between them, and its length is their average.
              $$\frac{AB + @{a}}{2} = @{m}$$
          - title: Undo the averaging
            text: |
              Double both sides, and then subtract the known base.
              $$AB = @{2 * m} - @{a} = @{b}$$
          - title: Check the spacing
            text: |
              The lengths @{a}, @{m} and @{b} rise by @{m - a} each time, as evenly spaced parallel segments should.
        takeaway: A midsegment exceeds the short base by as much as the long base exceeds the midsegment.
      - id: angle-of-a-kite
        title: A missing angle of a kite
        skill: 5
        variants:
          - {A: 84, B: 116}
          - {A: 100, B: 105}
          - {A: 76, B: 122}
        let:
          C: 360 - A - 2 * B
        prompt: |
          In kite $ABCD$, $AB = AD$ and $CB = CD$. If $m\angle A = @{A}^\circ$ and $m\angle B = @{B}^\circ$, what is $m\angle C$?
        figures:
          - alt: Kite ABCD has an angle of @{A} degrees at A, between its two short sides, and an angle of @{B} degrees at B.
            diagram: |
              point A @{-2 / tand(A / 2)},0 nodot
              point B 0,2 nodot
              point C @{2 / tand(C / 2)},0 nodot
              point D 0,-2 nodot
              line A B ticks=1
              line A D ticks=1
              line C B ticks=2
              line C D ticks=2
              angle D A B "@{A}°"
              angle A B C "@{B}°"
              height 180
        choice:
          show: '@{it}°'
          right: {value: C}
          wrong:
            - value: A
              why: That makes both pairs of opposite angles equal, as in a parallelogram. Here only $B$ and $D$ match.
            - value: 180 - B
              why: That makes neighboring angles supplementary, which needs parallel sides.
            - value: 360 - A - B
              why: That is the total of angles $C$ and $D$, so angle $D$ must still be removed.
        verify: near(A / 2 + B + answer / 2, 180)
        steps:
          - title: Find which two angles must match
            text: |
              Diagonal $AC$ splits the kite into triangles that are congruent by SSS. So angle $D$ equals angle $B$, at @{B}°.
          - title: Use the angle sum of a quadrilateral
            text: |
              The four angles total 360°, so angle $C$ is
              $$360^\circ - @{A}^\circ - 2 \times @{B}^\circ = @{C}^\circ$$
          - title: Check with half of the kite
            text: |
              The diagonal $AC$ halves angles $A$ and $C$, so the angles of $\triangle ABC$ should total 180°.
              $$@{A / 2}^\circ + @{B}^\circ + @{C / 2}^\circ = 180^\circ$$
        takeaway: A kite's equal angles are the two that its line of symmetry does not pass through.
      - id: coordinate-proof-of-a-rectangle
        title: Choosing the calculation that proves it
        skill: 6
        prompt: |
          A student has already shown that $A(0, 0)$, $B(6, 2)$, $C(5, 5)$ and $D(-1, 3)$ form a parallelogram. All four facts below are true. Which one proves that it is a rectangle?
        choice:
          right: $AC$ and $BD$ both have length $\sqrt{50}$
          wrong:
            - text: $AB$ and $DC$ both have length $\sqrt{40}$
              why: Opposite sides are equal in every parallelogram, so this adds nothing.
            - text: $AC$ and $BD$ both have midpoint $(2.5, 2.5)$
              why: That says that the diagonals bisect each other, as they do in any parallelogram.
            - text: $AD$ and $BC$ both have slope $-3$
              why: That shows parallel sides again. A right angle needs the slopes of two neighboring sides.
        steps:
          - title: Recall what sets a rectangle apart
            text: |
              A parallelogram is a rectangle if it has a right angle, or if its diagonals are equal.
          - title: Tell the sides from the diagonals
            text: |
              In $ABCD$, the diagonals are $AC$ and $BD$. The facts about opposite sides, and the shared midpoint, hold for every parallelogram.
          - title: Confirm the fact that is new
            text: |
              One diagonal runs 5 across and 5 up, and the other runs 7 across and 1 up.
              $$\sqrt{5^2 + 5^2} = \sqrt{7^2 + 1^2} = \sqrt{50}$$
              Equal diagonals make this parallelogram a rectangle.
        takeaway: To prove a special type, use a property that ordinary parallelograms lack.
      - id: classify-from-coordinates
        title: Naming a quadrilateral from its vertices
        skill: 6
        kind: chain
        variants:
          - {B: [5, 2], C: [6, 6], D: [2, 5], key: rhombus}
          - {B: [7, 3], C: [6, 6], D: [0, 4], key: rectangle}
          - {B: [6, 3], C: [5, 6], D: [0, 4], key: parallelogram}
          - {B: [5, 2], C: [4, 6], D: [0, 5], key: square}
        let:
          u: B - 1
          v: D - 1
          m: u[2] / u[1]
          n: v[2] / v[1]
        prompt: |
          Quadrilateral $ABCD$ has vertices $A(1, 1)$, $B(@{B[1]}, @{B[2]})$, $C(@{C[1]}, @{C[2]})$ and $D(@{D[1]}, @{D[2]})$. Which description fits it?
        choice:
          pick: key
          options:
            - id: square
              text: A square
              why: That needs $AB$ and $AD$ to be both perpendicular and equal, and at least one of those tests fails.
            - id: rectangle
              text: A rectangle that is not a square
              why: That needs the slopes of $AB$ and $AD$ to multiply to $-1$ while their lengths differ.
            - id: rhombus
              text: A rhombus that is not a square
              why: That needs $AB$ and $AD$ to have equal lengths without being perpendicular.
            - id: parallelogram
              text: A parallelogram of no special type
              why: The opposite sides are parallel, but $AB$ and $AD$ are also equal or perpendicular, which makes the type special.
        verify: 'p = C - 1; q = D - B; same = p * p == q * q; perp = p * q == 0; C + 1 == B + D and answer == (same ? (perp ? "square" : "rectangle") : (perp ? "rhombus" : "parallelogram"))'
        steps:
          - title: Compare the slopes of opposite sides
            text: |
              Dividing rise by run, $AB$ and $DC$ both have slope $@{frac(m)}$, while $AD$ and $BC$ both have slope $@{frac(n)}$. So the figure is a parallelogram.
            figures:
              - alt: The quadrilateral ABCD drawn on a grid.
                plot: |
                  x -2..9 "x" step=1
                  y 0..7 "y" step=1
                  axes equal
                  polygon 1,1 @{B[1]},@{B[2]} @{C[1]},@{C[2]} @{D[1]},@{D[2]} fill
                  point 1,1 "A" below-right
                  point @{B[1]},@{B[2]} "B" right
                  point @{C[1]},@{C[2]} "C" above-right
                  point @{D[1]},@{D[2]} "D" below-right
          - title: Test one corner for a right angle
            text: |
              Perpendicular sides have slopes whose product is $-1$.
              $$@{frac(m)} \times @{par(n)} = @{frac(m * n)}$$
              So the angle at $A$ @{u * v == 0 ? "is" : "is not"} a right angle.
          - title: Compare two neighboring sides
            text: |
              Squared lengths are enough for a comparison.
              $$\begin{aligned} AB^2 &= @{u[1]}^2 + @{u[2]}^2 = @{u * u} \\ AD^2 &= @{abs(v[1])}^2 + @{v[2]}^2 = @{v * v} \end{aligned}$$
              These sides @{u * u == v * v ? "are equal" : "differ"}, so the most specific name is @{key}.
        takeaway: Once a figure is a parallelogram, one corner and its two sides settle its type.
      - id: trapezoid-with-three-equal-sides
        title: A diagonal of an isosceles trapezoid
        skill: 5
        kind: chain
        variants:
          - {g: 70}
          - {g: 64}
          - {g: 52}
        prompt: |
          Trapezoid $ABCD$ has $AB \parallel DC$ and $AD = DC = CB$. If $m\angle B = @{g}^\circ$, what is $m\angle ACB$?
        figures:
          - alt: An isosceles trapezoid has its top base DC equal to both legs. The angle at B is @{g} degrees, and diagonal AC is drawn.
            diagram: |
              point A 0,0 nodot
              point D 4<@{g} nodot
              point C D+4,0 nodot
              point B C+4<@{-g} nodot
              line A B
              line A D ticks=1
              line D C ticks=1
              line C B ticks=1
              line A C blue
              angle C B A "@{g}°"
              height 160
        number:
          answer: 180 - 1.5 * g
          unit: °
          slips:
            - value: 180 - g
              why: That is the whole angle $DCB$, of which $\angle ACB$ is only a part.
            - value: 90 - g / 2
              why: That assumes that the diagonal bisects the angle at $C$. It bisects only the angle at $A$.
        verify: 'C = polar(1, g) + 1; B = C + polar(1, -g); near(answer, abs(arg((B - C) / (0 - C))) * 180 / pi)'
        steps:
          - title: Find the angles on the top base
            text: |
              The angles on leg $BC$ total 180°, so $\angle DCB$ is @{180 - g}°. The trapezoid is isosceles, so angle $D$ is @{180 - g}° too.
          - title: Use the triangle with two equal sides
            text: |
              In $\triangle ADC$, $AD = DC$, so its angles at $A$ and $C$ are equal.
              $$m\angle DCA = \frac{180^\circ - @{180 - g}^\circ}{2} = @{g / 2}^\circ$$
          - title: Remove that part from the corner
            text: |
              What remains of $\angle DCB$ is $\angle ACB$.
              $$@{180 - g}^\circ - @{g / 2}^\circ = @{180 - 1.5 * g}^\circ$$
        takeaway: A diagonal turns a quadrilateral into triangles, where equal sides give equal angles.
