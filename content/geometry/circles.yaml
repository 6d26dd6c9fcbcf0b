skills:
  - Connect arcs with central and inscribed angles
  - Find the angles of a quadrilateral inscribed in a circle
  - Use the right angle between a tangent and a radius
  - Find lengths where chords or secants meet
  - Write the equation of a circle
  - Test whether a point is inside, on or outside a circle
lessons:
  - id: arcs-and-angles
    title: Arcs and Inscribed Angles
    cards:
      - title: It matters where the vertex is
        text: |
          A full circle is 360° of arc. A **central angle** has its vertex at the center and equals the arc that it cuts off.

          An **inscribed angle** has its vertex on the circle, and it is **half** of the arc between its sides. Here both angles cut off the same 100° arc. An inscribed angle whose sides end at the ends of a diameter cuts off 180°, so it is a right angle.
        figures:
          - alt: A central angle of 100 degrees and an inscribed angle of 50 degrees cut off the same arc.
            diagram: |
              circle 0,0 3 gray
              arc 0,0 3 220..320 thick blue
              line 3<220 0,0 3<320
              line 3<220 3<90 3<320
              point 0,0
              angle 3<220 0,0 3<320 "100°"
              angle 3<220 3<90 3<320 "50°"
              height 170
      - title: Four vertices on one circle
        text: |
          A quadrilateral is **inscribed** when all four vertices lie on a circle. Two opposite angles cut off arcs that together make the whole circle. Each angle is half of its arc, so **opposite angles total 180°**.

          If inscribed quadrilateral $ABCD$ has $m\angle A = 80^\circ$, then arc $BCD$ is 160°. The other 200° belongs to angle $C$, which is 100°. Neighboring angles have no such rule.
    problems:
      - id: arc-from-an-inscribed-angle
        title: The third arc of a circle
        skill: 1
        variants:
          - {g: 48, s: 150}
          - {g: 62, s: 104}
          - {g: 55, s: 128}
        prompt: |
          Points $A$, $B$ and $C$ divide a circle into three arcs. If $m\angle BAC = @{g}^\circ$ and arc $AB$ measures @{s}°, what is the measure of arc $AC$?
        figures:
          - alt: The inscribed angle BAC is @{g} degrees. The arc from A to B, not through C, is @{s} degrees.
            diagram: |
              circle 0,0 3 gray
              point A 3<90 above
              point B 3<@{90 + s}
              point C 3<@{90 + s + 2 * g}
              arc 0,0 3 90..@{90 + s} blue thick
              text 3.9<@{90 + s / 2} "@{s}°" blue
              line B A C
              angle B A C "@{g}°"
              height 190
        number:
          answer: 360 - s - 2 * g
          unit: °
          slips:
            - value: 360 - s - g
              why: That makes arc $BC$ equal to the angle, which is true only of an angle at the center.
            - value: 2 * g
              why: That is arc $BC$, the one between the sides of the angle.
        verify: 'B = polar(1, s); C = polar(1, -answer); near(abs(arg((B - 1) / (C - 1))) * 180 / pi, g)'
        steps:
          - title: Find the arc that the angle cuts off
            text: |
              The vertex is on the circle, so arc $BC$ is twice the angle.
              $$2 \times @{g}^\circ = @{2 * g}^\circ$$
          - title: Complete the circle
            text: |
              The three arcs total 360°, so arc $AC$ is
              $$360^\circ - @{s}^\circ - @{2 * g}^\circ = @{360 - s - 2 * g}^\circ$$
          - title: Check with the inscribed triangle
            text: |
              Each angle of $\triangle ABC$ is half of the arc across from it.
              $$@{g}^\circ + @{s / 2}^\circ + @{180 - s / 2 - g}^\circ = 180^\circ$$
        takeaway: Double an inscribed angle to get the arc that lies between its sides.
      - id: inscribed-quadrilateral-algebra
        title: The fourth angle of an inscribed quadrilateral
        skill: 2
        kind: chain
        variants:
          - {a: 3, b: 10, c: 5, d: 10, k: 4}
          - {a: 2, b: 14, c: 4, d: 16, k: 3}
          - {a: 5, b: 12, c: 4, d: 6, k: 6}
        let:
          X: (180 - b - d) / (a + c)
        prompt: |
          Quadrilateral $ABCD$ is inscribed in a circle. Given $m\angle A = (@{a}x + @{b})^\circ$, $m\angle B = (@{k}x)^\circ$ and $m\angle C = (@{c}x + @{d})^\circ$, what is $m\angle D$?
        number:
          answer: 180 - k * X
          unit: °
          slips:
            - value: k * X
              why: That is angle $B$. Opposite angles of an inscribed quadrilateral are supplementary and need not be equal.
            - value: 180 - a * X - b
              why: That pairs $D$ with its neighbor $A$. The angle opposite $D$ is $B$.
        verify: 's = (180 - answer) / k; near(a * s + b + k * s + c * s + d + answer, 360)'
        steps:
          - title: Find a pair of opposite angles that are both described
            text: |
              The vertices are named in order, so $A$ is opposite $C$, and they total 180°.
              $$(@{a}x + @{b}) + (@{c}x + @{d}) = 180$$
          - title: Solve, and evaluate the third angle
            text: |
              This gives $@{a + c}x = @{180 - b - d}$, so $x = @{X}$. Angle $B$ has $@{k}(@{X}) = @{k * X}$ degrees.
          - title: Use the other opposite pair
            text: |
              Angles $B$ and $D$ are supplementary too.
              $$m\angle D = 180^\circ - @{k * X}^\circ = @{180 - k * X}^\circ$$
        takeaway: An inscribed quadrilateral gives two separate equations, one for each pair of opposite angles.
      - id: corners-from-four-arcs
        title: Four corners from four arcs
        skill: 2
        prompt: |
          Quadrilateral $PQRS$ is inscribed in a circle. Arcs $PQ$, $QR$, $RS$ and $SP$ measure 60°, 90°, 130° and 80°. Match each angle of the quadrilateral to its measure.
        figures:
          - alt: P, Q, R and S lie in order on a circle, separated by arcs of 60, 90, 130 and 80 degrees.
            diagram: |
              circle 0,0 3 gray
              point P 3<60 above-right
              point Q 3<120 above-left
              point R 3<210 below-left
              point S 3<340 right
              polygon P Q R S fill
              text 3.5<90 "60°" blue
              text 3.8<165 "90°" blue
              text 3.5<275 "130°" blue
              text 3.8<20 "80°" blue
              height 190
        match:
          - left: $\angle P$
            right: 110°
            why: It cuts off arcs $QR$ and $RS$, which total 220°.
          - left: $\angle Q$
            right: 105°
            why: It cuts off arcs $RS$ and $SP$, which total 210°.
          - left: $\angle R$
            right: 70°
            why: It cuts off arcs $SP$ and $PQ$, which total 140°.
          - left: $\angle S$
            right: 75°
            why: It cuts off arcs $PQ$ and $QR$, which total 150°.
        verify: 'ang(u, v, w) = abs(arg((polar(1, u) - polar(1, v)) / (polar(1, w) - polar(1, v)))) * 180 / pi; near([ang(280, 0, 60), ang(0, 60, 150), ang(60, 150, 280), ang(150, 280, 0)], [110, 105, 70, 75])'
        steps:
          - title: Decide which arcs lie between an angle's sides
            text: |
              Each corner opens onto the two arcs that do not touch it. For $P$, those are $QR$ and $RS$.
              $$m\angle P = \frac{90^\circ + 130^\circ}{2} = 110^\circ$$
          - title: Repeat for a neighboring corner
            text: |
              Corner $Q$ opens onto $RS$ and $SP$.
              $$m\angle Q = \frac{130^\circ + 80^\circ}{2} = 105^\circ$$
          - title: Use opposite angles for the rest
            text: |
              Angle $R$ is $180^\circ - 110^\circ = 70^\circ$, and angle $S$ is $180^\circ - 105^\circ = 75^\circ$.
        takeaway: An inscribed angle is measured by the arc across from it, not by the arcs that touch its vertex.
      - id: angle-on-the-short-arc
        title: An angle with its vertex on the short arc
        skill: 1
        kind: chain
        variants:
          - {g: 25}
          - {g: 34}
          - {g: 40}
        let:
          c: 180 - 2 * g
        prompt: |
          Points $A$ and $B$ are on a circle with center $O$, and $C$ is on the shorter arc between them. If $m\angle OAB = @{g}^\circ$, what is $m\angle ACB$?
        figures:
          - alt: Radii OA and OB and chord AB form a triangle. Point C is on the shorter arc AB and is joined to A and B.
            diagram: |
              circle 0,0 3 gray
              point O 0,0 below
              point A 3<@{180 - g} above-left
              point B 3<@{g} above-right
              point C 3<102 above
              polygon O A B
              line A C B blue
              angle O A B
              height 200
        choice:
          show: '@{it}°'
          right: {value: 90 + g}
          wrong:
            - value: c / 2
              why: That halves the shorter arc. The vertex is on that arc, so the angle opens onto the longer one.
            - value: c
              why: That is the central angle $AOB$. The angle at $C$ is inscribed.
            - value: 2 * g
              why: That makes the angles at $O$ and $C$ supplementary, but $O$ is not on the circle.
        verify: 'C = polar(1, 100); near(answer, abs(arg((polar(1, g) - C) / (polar(1, 180 - g) - C))) * 180 / pi)'
        steps:
          - title: Use the two radii
            text: |
              $OA = OB$, so $\triangle OAB$ has two angles of @{g}°. Its central angle is
              $$180^\circ - 2 \times @{g}^\circ = @{c}^\circ$$
          - title: Find the arc that the inscribed angle opens onto
            text: |
              The shorter arc is @{c}° and contains $C$. The angle at $C$ cuts off the rest of the circle.
              $$360^\circ - @{c}^\circ = @{360 - c}^\circ$$
          - title: Convert the arc to the angle
            text: |
              An inscribed angle is half of its arc, so $m\angle ACB = @{90 + g}^\circ$.
        takeaway: An inscribed angle always cuts off the arc that does not contain its vertex.
      - id: quadrilateral-on-a-diameter
        title: An inscribed quadrilateral on a diameter
        skill: 2
        kind: chain
        variants:
          - {g: 118}
          - {g: 125}
          - {g: 112}
        prompt: |
          Quadrilateral $ABCD$ is inscribed in a circle, and side $AB$ is a diameter. If $m\angle ADC = @{g}^\circ$, what is $m\angle CAB$?
        figures:
          - alt: AB is a diameter. C and D lie on the upper half of the circle, with C nearer to B. Diagonal AC is drawn.
            diagram: |
              circle 0,0 3 gray
              point 0,0
              point A -3,0 left
              point B 3,0 right
              point C 3<@{2 * (g - 90)} above-right
              point D 3<108 above-left
              polygon A B C D
              line A C blue
              angle A D C
              height 190
        number:
          answer: g - 90
          unit: °
          slips:
            - value: 180 - g
              why: That is $\angle ABC$, the other acute angle of $\triangle ABC$.
            - value: (180 - g) / 2
              why: That halves the angle at $B$, but nothing makes $\angle CAB$ half of it. The two are complementary.
        verify: 'C = polar(1, 2 * answer); D = polar(1, 170); near(abs(arg((C - D) / (-1 - D))) * 180 / pi, g)'
        steps:
          - title: Cross the quadrilateral to the opposite corner
            text: |
              Angles $D$ and $B$ are opposite, so they are supplementary.
              $$m\angle B = 180^\circ - @{g}^\circ = @{180 - g}^\circ$$
          - title: Use the diameter
            text: |
              $\angle ACB$ is inscribed and cuts off a semicircle, so it is 90°.
          - title: Finish the triangle
            text: |
              The two acute angles of $\triangle ABC$ share the other 90°.
              $$m\angle CAB = 90^\circ - @{180 - g}^\circ = @{g - 90}^\circ$$
        takeaway: Whenever a figure has a diameter, look for the right angle that stands on it.
  - id: tangents-chords-secants
    title: Tangents, Chords and Secants
    cards:
      - title: A tangent meets a radius squarely
        text: |
          A **tangent** touches a circle at exactly one point, and it is perpendicular to the radius there. So the radius, the tangent and the segment from the center to an outside point form a right triangle.

          The segment from the center is the hypotenuse. With a radius of 3 and a tangent of 4, it is 5. That includes one radius, so the outside point is only 2 from the circle.
        figures:
          - alt: A radius of 3 and a tangent of 4 meet at a right angle. The center is 5 from the tangent's outer end.
            diagram: |
              circle 0,0 3 gray
              polygon 0,0 5,0 1.8,2.4 "5" "4" "3"
              rightangle 0,0 1.8,2.4 5,0
              point 0,0
              height 140
      - title: Equal products from one point
        text: |
          A **chord** joins two points of a circle, and a **secant** is a line through two. Suppose two such lines meet at $P$. One crosses the circle at $A$ and $B$, and the other at $C$ and $D$. Similar triangles give
          $$PA \cdot PB = PC \cdot PD$$
          Measure **every** length from $P$, whether it is inside or outside. A secant that runs 2 to reach the circle and 7 more across it has the product $2 \times 9 = 18$.

          The perpendicular bisector of any chord passes through the center, so it contains a diameter.
    problems:
      - id: crossing-chords
        title: Two chords that cross
        skill: 4
        variants:
          - {a: 4, b: 9, c: 3}
          - {a: 6, b: 10, c: 4}
          - {a: 5, b: 8, c: 4}
        let:
          d: a * b / c
          ox: (b - a) / 2
          oy: ((d - c) / 2 - ox * cosd(65)) / sind(65)
        prompt: |
          Chords $AB$ and $CD$ cross at $P$. If $AP = @{a}$, $PB = @{b}$ and $CP = @{c}$, how long is chord $CD$?
        figures:
          - alt: Chords AB and CD cross at P inside a circle. AP is @{a}, PB is @{b} and CP is @{c}.
            diagram: |
              circle @{ox},@{oy} @{hypot(ox + a, oy)} gray
              point P 0,0 above-left
              point A @{-a},0 left
              point B @{b},0 right
              point C @{c}<245 below-left
              point D @{d}<65 above-right
              line A B
              line C D blue
              height 180
        number:
          answer: c + d
          slips:
            - value: d
              why: That is $PD$, which is only one piece of the chord.
            - value: a + b
              why: That makes the chords equally long. It is the products of their pieces that match, not the sums.
        verify: 'C = polar(c, 245); D = polar(answer - c, 65); near(abs(arg((C + a) / a)), abs(arg((b - D) / (0 - D))))'
        steps:
          - title: Multiply the pieces of each chord
            text: |
              For crossing chords, the two products are equal.
              $$@{c} \cdot PD = @{a} \times @{b} = @{a * b}$$
          - title: Find the missing piece
            text: |
              Dividing gives $PD = @{a * b} \div @{c} = @{d}$.
          - title: Put the chord together
            text: |
              It runs from $C$ through $P$ to $D$, so $CD = @{c} + @{d} = @{c + d}$.
        takeaway: When chords cross, multiply the two pieces that lie on the same chord.
      - id: length-of-a-tangent
        title: A tangent from an outside point
        skill: 3
        variants:
          - {r: 5, g: 8}
          - {r: 8, g: 9}
          - {r: 12, g: 8}
        let:
          D: r + g
          t: sqrt(D^2 - r^2)
        prompt: |
          Segment $PT$ is tangent at $T$ to a circle with center $O$ and radius @{r}. Segment $OP$ crosses the circle at $Q$, and $QP = @{g}$. What is $PT$?
        figures:
          - alt: Radius OT is @{r}. P is outside the circle, @{g} beyond the point Q where OP crosses it. PT touches the circle at T.
            diagram: |
              circle 0,0 @{r} gray
              point O 0,0 below
              point Q @{r},0 below-left
              point P @{D},0 right
              point T @{r}<@{acosd(r / D)} above-right
              line O T "@{r}" above-left
              line O Q
              line Q P "@{g}" below
              line T P blue
              height 170
        choice:
          show: '@{fix(it, 1)}'
          right: {value: t}
          wrong:
            - value: hypot(D, r)
              why: That makes the tangent the hypotenuse. The right angle is at $T$, so the hypotenuse is $OP$.
            - value: hypot(g, r)
              why: That uses @{r} and @{g} as two legs, but $QP$ is only a part of the hypotenuse.
            - value: D
              why: That is $OP$. The tangent is a leg of the right triangle, so it is shorter.
        verify: near(answer^2, g * (g + 2 * r))
        steps:
          - title: Locate the right angle
            text: |
              A tangent is perpendicular to the radius at $T$, so $\triangle OTP$ has hypotenuse $OP$.
          - title: Find the whole hypotenuse
            text: |
              $OQ$ is another radius, so $OP = @{r} + @{g} = @{D}$.
          - title: Find the remaining leg
            text: |
              Subtract the square of the radius.
              $$PT = \sqrt{@{D}^2 - @{r}^2} = @{t}$$
        takeaway: The distance from a circle's center to an outside point is one radius plus the gap.
      - id: two-secants
        title: Two secants from one point
        skill: 4
        kind: chain
        variants:
          - {a: 5, b: 7, c: 4}
          - {a: 8, b: 7, c: 6}
          - {a: 6, b: 4, c: 5}
        let:
          K: a * (a + b)
          W: K / c
          ox: (c + W) / 2 / cosd(8)
          t: acosd((a + b / 2) / ox)
        prompt: |
          Two secants from $P$ cross a circle as shown. If $PA = @{a}$, $AB = @{b}$ and $PC = @{c}$, what is $CD$?
        figures:
          - alt: From P outside a circle, one secant meets the circle at A and then B, and another at C and then D.
            diagram: |
              circle @{ox},0 @{sqrt(ox^2 - K)} gray
              point P 0,0 left
              point A @{a}<@{t} above-left
              point B @{a + b}<@{t} above-right
              point C @{c}<-8 below-left
              point D @{W}<-8 right
              line P B
              line P D blue
              height 180
        number:
          answer: W - c
          slips:
            - value: a * b / c
              why: That multiplies the outside part by the inside part. Both factors must be measured from $P$.
            - value: W
              why: That is the whole secant $PD$, which includes $PC$.
        verify: 'A = polar(a, 25); B = polar(a + b, 25); D = c + answer; near(abs(arg((c - B) / (0 - B))), abs(arg((A - D) / (0 - D))))'
        steps:
          - title: Measure both crossings of one secant from the outside point
            text: |
              The near one is $PA = @{a}$, and the far one is $PB = @{a} + @{b} = @{a + b}$.
          - title: Match the products
            text: |
              Near times far is the same on both secants, so $@{c} \cdot PD = @{a} \times @{a + b}$.
              $$PD = \frac{@{K}}{@{c}} = @{W}$$
          - title: Keep the part inside the circle
            text: |
              Removing the outside part leaves $CD = @{W} - @{c} = @{W - c}$.
        takeaway: For a secant, multiply the outside part by the whole length.
      - id: radius-of-a-tank
        title: A tank's radius from outside
        skill: 3
        kind: chain
        variants:
          - {g: 4, t: 12}
          - {g: 2, t: 8}
          - {g: 3, t: 9}
        let:
          r: (t^2 - g^2) / (2 * g)
        prompt: |
          A surveyor at $P$ is @{g} m from the nearest point of a circular tank's wall. Along a tangent, she is @{t} m from the point $T$ where it touches the wall. What is the tank's radius?
        figures:
          - alt: Seen from above, P is @{g} m from a circle. The tangent from P to T is @{t} m.
            diagram: |
              circle 0,0 @{r} gray fill
              point O 0,0 left
              point P @{r + g},0 right
              point T @{r}<@{atand(t / r)} above-right
              line P T "@{t} m" blue right
              line @{r},0 P orange thick
              text @{r + 0.3},@{-0.2 * r} "@{g} m" right orange
              height 180
        number:
          answer: r
          unit: m
          slips:
            - value: 2 * r
              why: That is the diameter. Check that the middle term of $(r + @{g})^2$ is $@{2 * g}r$.
            - value: r + g
              why: That is her distance from the center, which includes the @{g} m gap.
        verify: near(answer / cos(atan(t / answer)), answer + g)
        steps:
          - title: Draw radii to the two points on the wall
            text: |
              $OT = r$ is perpendicular to the tangent. The nearest point lies on $OP$, so the hypotenuse is $r + @{g}$.
              $$r^2 + @{t}^2 = (r + @{g})^2$$
          - title: Expand the hypotenuse's square
            text: |
              The same $r^2$ appears on both sides and will cancel.
              $$r^2 + @{t^2} = r^2 + @{2 * g}r + @{g^2}$$
          - title: Solve what is left
            text: |
              Subtract @{g^2} and divide by @{2 * g}.
              $$r = \frac{@{t^2 - g^2}}{@{2 * g}} = @{r}\ \text{m}$$
        takeaway: An unknown radius appears in both a leg and the hypotenuse of the tangent triangle.
      - id: radius-of-an-arch
        title: The radius of an arch
        skill: 4
        kind: chain
        variants:
          - {w: 20, h: 4}
          - {w: 24, h: 8}
          - {w: 30, h: 5}
        let:
          m: w / 2
          X: m^2 / h
          r: (X + h) / 2
        prompt: |
          A bridge's arch is an arc of a circle. Its ends are @{w} m apart, and its highest point is @{h} m above the midpoint of the level line between them. What is the radius of the circle?
        figures:
          - alt: A circular arc spans a chord of @{w} m and rises @{h} m above the chord's midpoint.
            diagram: |
              arc 0,@{h - r} @{r} @{acosd(m / r)}..@{180 - acosd(m / r)} thick blue
              line @{-m},0 @{m},0 "@{w} m" below
              line 0,0 0,@{h} "@{h} m" dashed right
              rightangle @{-m},0 0,0 0,@{h}
              height 140
        number:
          answer: r
          unit: m
          slips:
            - value: m
              why: That treats the span as a diameter, but the arch is less than a semicircle.
            - value: X / 2
              why: That halves only the part of the diameter below the span, leaving out the @{h} m above it.
            - value: 2 * r
              why: That is the diameter of the circle.
        verify: near(hypot(w / 2, answer - h), answer)
        steps:
          - title: Complete the circle to find a second chord
            text: |
              The height lies on the perpendicular bisector of the span, which passes through the center. Extended downward by $x$, it becomes a diameter.
          - title: Multiply the pieces of both chords
            text: |
              The span is cut into @{m} and @{m}, and the diameter into @{h} and $x$.
              $$x = \frac{@{m} \times @{m}}{@{h}} = @{X}\ \text{m}$$
          - title: Go from the pieces to the radius
            text: |
              Add the two pieces of the diameter, and then halve.
              $$r = \frac{@{h} + @{X}}{2} = @{r}\ \text{m}$$
        takeaway: The perpendicular bisector of a chord passes through the center, so a small arc is enough to measure a whole circle.
  - id: circles-on-a-grid
    title: Circles on the Coordinate Plane
    cards:
      - title: The equation is the distance formula
        text: |
          A circle is all the points at a distance $r$ from a center $(h, k)$. Squaring the distance formula gives its equation.
          $$(x - h)^2 + (y - k)^2 = r^2$$
          The center's coordinates are **subtracted**, and the right side is the radius **squared**. The circle shown has center $(1, -1)$ and radius 2, so its equation is
          $$(x - 1)^2 + (y + 1)^2 = 4$$
        figures:
          - alt: A circle with center (1, −1) and radius 2.
            plot: |
              x -4..6 "x" step=1
              y -4..2 "y" step=1
              axes equal
              circle 1,-1 2 blue
              line 1,-1 3,-1 orange
              point 1,-1
      - title: Inside, on or outside
        text: |
          Putting a point into the left side of the equation gives its squared distance from the center. If that is less than $r^2$, the point is **inside**. If it equals $r^2$, the point is **on** the circle, and if it is greater, the point is **outside**.

          For $x^2 + y^2 = 20$, the point $(3, 3)$ gives 18, so it is inside. The point $(2, 4)$ gives exactly 20, so it is on the circle.
    problems:
      - id: equation-from-a-graph
        title: The equation of a drawn circle
        skill: 5
        variants:
          - {h: 2, k: -3, r: 3}
          - {h: 1, k: 2, r: 4}
          - {h: -3, k: 2, r: 3}
        prompt: |
          Which equation describes the circle shown? Its center is marked.
        figures:
          - alt: A circle is centered at (@{h}, @{k}) and passes through (@{h + r}, @{k}).
            plot: |
              x -7..7 "x" step=1
              y -7..7 "y" step=1
              param @{h} + @{r}*cos(t), @{k} + @{r}*sin(t) blue
              point @{h},@{k}
        choice:
          show: '$@{factor(it[1])}^2 + @{factor(it[2], "y")}^2 = @{it[3]}$'
          right: {value: '[h, k, r^2]'}
          wrong:
            - value: '[-h, -k, r^2]'
              why: That adds the center's coordinates. Each squared term must be zero at the center, so they are subtracted.
            - value: '[h, k, r]'
              why: That puts the radius on the right side, where its square belongs.
            - value: '[h, k, 4 * r^2]'
              why: That squares the diameter instead of the radius.
        verify: 'on(t) = near((h + r * cos(t) - answer[1])^2 + (k + r * sin(t) - answer[2])^2, answer[3]); on(0) and on(1) and on(4)'
        steps:
          - title: Read the center and the radius
            text: |
              The center is $(@{h}, @{k})$. Moving straight right from it, the circle is reached at $x = @{h + r}$, so the radius is @{r}.
          - title: Write the distances from the center
            text: |
              A point $(x, y)$ is displaced from it by $x @{signed(-h)}$ horizontally and $y @{signed(-k)}$ vertically.
          - title: Set the squared distance equal to the squared radius
            text: |
              Since $@{r}^2 = @{r^2}$, the equation is
              $$@{factor(h)}^2 + @{factor(k, "y")}^2 = @{r^2}$$
        takeaway: A circle's center is the point that makes both squared terms zero.
      - id: four-points-and-a-circle
        title: Placing four points
        skill: 6
        prompt: |
          Match each point to its position relative to this circle.
          $$(x - 2)^2 + (y + 1)^2 = 25$$
        match:
          - left: $(-1, 3)$
            right: On the circle
            why: Its squared distance from the center is $9 + 16 = 25$.
          - left: $(-2, 1)$
            right: Inside, but not the center
            why: Its squared distance from the center is $16 + 4 = 20$, which is between 0 and 25.
          - left: $(3, 4)$
            right: Outside
            why: Its squared distance from the center is $1 + 25 = 26$, just over 25.
          - left: $(2, -1)$
            right: At the center
            why: It makes both squared terms zero.
        verify: 'D(z) = abs(z - (2 - i)); near(D(-1 + 3i), 5) and D(-2 + i) < 5 and D(3 + 4i) > 5'
        steps:
          - title: Read the center from the squared terms
            text: |
              They are zero when $x = 2$ and $y = -1$, so the center is $(2, -1)$.
          - title: Put each other point into the left side
            text: |
              For $(-1, 3)$, $(-2, 1)$ and $(3, 4)$ in turn,
              $$\begin{aligned} (-3)^2 + 4^2 &= 25 \\ (-4)^2 + 2^2 &= 20 \\ 1^2 + 5^2 &= 26 \end{aligned}$$
          - title: Compare with the right side
            text: |
              A value of 25 is on the circle, 20 is inside it, and 26 is outside it.
        takeaway: Compare a squared distance with the squared radius, and no square roots are needed.
      - id: equation-from-a-diameter
        title: A circle from the ends of a diameter
        skill: 5
        kind: chain
        variants:
          - {a: -1, b: 2, c: 5, d: 6}
          - {a: -6, b: -1, c: 2, d: 3}
          - {a: 1, b: -7, c: 5, d: 3}
        let:
          h: (a + c) / 2
          k: (b + d) / 2
          R: (c - h)^2 + (d - k)^2
        prompt: |
          A diameter of a circle has endpoints $(@{a}, @{b})$ and $(@{c}, @{d})$. What is the circle's equation?
        choice:
          show: '$@{factor(it[1])}^2 + @{factor(it[2], "y")}^2 = @{it[3]}$'
          right: {value: '[h, k, R]'}
          wrong:
            - value: '[h, k, 4 * R]'
              why: That uses the distance between the endpoints, which is twice the radius.
            - value: '[h, k, 2 * R]'
              why: That halves the square of the diameter. Halving a length divides its square by 4.
            - value: '[-h, -k, R]'
              why: That circle has the right size, but its center is $(@{-h}, @{-k})$.
        verify: 'F(u, v) = (u - answer[1])^2 + (v - answer[2])^2 - answer[3] == (u - a) * (u - c) + (v - b) * (v - d); F(0, 0) and F(1, 0) and F(0, 1)'
        steps:
          - title: Find the center
            text: |
              It is the midpoint of the diameter. Averaging the coordinates gives $(@{h}, @{k})$.
          - title: Find the square of the radius
            text: |
              From the center to $(@{c}, @{d})$ is @{c - h} across and @{d - k} up.
              $$r^2 = @{c - h}^2 + @{d - k}^2 = @{R}$$
          - title: Assemble the equation
            text: |
              It uses $r^2$ directly, so there is no need to take a root.
              $$@{factor(h)}^2 + @{factor(k, "y")}^2 = @{R}$$
        takeaway: Find the center first, and then measure the radius from the center to either endpoint.
      - id: within-a-sprinklers-reach
        title: Which plant a sprinkler misses
        skill: 6
        kind: chain
        prompt: |
          A sprinkler at $(3, 2)$ waters a circular region, including its edge. The edge passes through $(8, 7)$. Which plant is **not** watered?
        choice:
          right: The plant at $(-3, -2)$
          wrong:
            - text: The plant at $(10, 3)$
              why: It is 7 across and 1 up from the sprinkler, and $49 + 1 = 50$, so it is exactly on the edge.
            - text: The plant at $(3, 9)$
              why: It is 7 from the sprinkler. The radius is $\sqrt{50}$, a little over 7, and not 5.
            - text: The plant at $(9, 5)$
              why: It is far from the origin, but its squared distance from the sprinkler is only $36 + 9 = 45$.
        verify: 'D(z) = round(abs(z - 3 - 2i) - abs(5 + 5i), 6); D(-3 - 2i) > 0 and D(10 + 3i) <= 0 and D(3 + 9i) < 0 and D(9 + 5i) < 0 and answer == "The plant at $(-3, -2)$"'
        steps:
          - title: Get the circle's size from the point on its edge
            text: |
              That point is 5 across and 5 up from the sprinkler.
              $$r^2 = 5^2 + 5^2 = 50$$
          - title: Find each plant's squared distance from the sprinkler
            text: |
              Evaluate $(x - 3)^2 + (y - 2)^2$ for each.

              | Plant | Squared distance |
              |---|---|
              | $(9, 5)$ | $36 + 9 = 45$ |
              | $(3, 9)$ | $0 + 49 = 49$ |
              | $(10, 3)$ | $49 + 1 = 50$ |
              | $(-3, -2)$ | $36 + 16 = 52$ |
          - title: Look for a value beyond the limit
            text: |
              Only 52 is greater than 50, so the plant at $(-3, -2)$ is outside the circle.
        takeaway: One point on a circle gives the squared radius against which every other point can be tested.
      - id: road-inside-a-signal
        title: The stretch of road within range
        skill: 6
        kind: chain
        variants:
          - {h: 4, k: -2, r: 13, c: 3}
          - {h: -3, k: 2, r: 10, c: 8}
          - {h: 5, k: -3, r: 17, c: 5}
        let:
          d: c - k
          m: sqrt(r^2 - d^2)
        prompt: |
          On a map in kilometers, a radio signal can be heard on and inside this circle.
          $$@{factor(h)}^2 + @{factor(k, "y")}^2 = @{r^2}$$
          A straight road follows the line $y = @{c}$. What length of the road is within range?
        number:
          answer: 2 * m
          unit: km
          slips:
            - value: m
              why: That keeps only the positive square root, which covers half of the stretch.
            - value: 2 * r
              why: That is the diameter, but the road does not pass through the center.
        verify: 'f(s) = hypot(s - h, c - k) - r; near(answer, root(f, h, h + 50) - root(f, h - 50, h))'
        steps:
          - title: Describe where the road meets the circle
            text: |
              Every point of the road has $y = @{c}$, so its height above the center is $@{c} @{signed(-k)} = @{d}$.
              $$@{factor(h)}^2 + @{d^2} = @{r^2}$$
          - title: Solve for both crossing points
            text: |
              The remaining square is @{m^2}, so $x @{signed(-h)}$ is either @{m} or $-@{m}$. The crossings are at $x = @{h - m}$ and $x = @{h + m}$.
          - title: Measure the part that is inside
            text: |
              Between the crossings, the left side is less than @{r^2}, so that whole stretch is in range.
              $$@{h + m} - (@{h - m}) = @{2 * m}\ \text{km}$$
        takeaway: The part of a line inside a circle lies between the two points that satisfy the circle's equation.
