skills:
  - Find angles made by parallel lines, triangles and polygons
  - Find lengths in right, special and similar triangles
  - Find perimeters and areas of polygons and shaded regions
  - Work with arcs, sectors, tangents and inscribed figures
  - Find the volume and surface area of boxes and cylinders
  - Judge whether the stated facts about a figure settle a comparison
lessons:
  - id: angles-and-triangles
    title: Angles and Triangles
    cards:
      - title: The angle facts
        text: |
          Angles along a straight line add to 180°, as do the angles of a triangle. So an **exterior** angle of a triangle equals the sum of the two far interior angles. Equal sides of a triangle face equal angles. When a line crosses two parallel lines, the alternate angles, which form a Z, are equal.

          The angles of a polygon with $n$ sides add to $180(n - 2)$ degrees. In a regular polygon the equal exterior angles add to 360°, so a regular pentagon has exterior angles of 72° and interior angles of 108°.
      - title: Right triangles worth memorizing
        text: |
          In a right triangle, $a^2 + b^2 = c^2$, where $c$ is the hypotenuse. Two shapes appear constantly.

          With angles of 45°, 45° and 90°, the legs are equal and the hypotenuse is $\sqrt2$ times a leg. With 30°, 60° and 90°, the hypotenuse is twice the short leg, and the long leg is $\sqrt3$ times the short leg. So a hypotenuse of 10 has legs of 5 and $5\sqrt3$.
        figures:
          - alt: A 45-45-90 triangle with sides 1, 1 and root 2, and a 30-60-90 triangle with sides root 3, 1 and 2.
            diagram: |
              polygon 0,0 3,0 3,3 "1" "1" "√2"
              rightangle 0,0 3,0 3,3
              angle 3,0 0,0 3,3 "45°"
              polygon 4.6,0 9.8,0 9.8,3 "√3" "1" "2"
              rightangle 4.6,0 9.8,0 9.8,3
              angle 9.8,0 4.6,0 9.8,3 "30°"
      - title: Similar triangles
        text: |
          Two triangles that share two angle measures are **similar**: one is a scaled copy of the other. Sides that face equal angles correspond, and all such pairs have the same ratio. Look for similar triangles wherever a line runs parallel to a side, or an altitude cuts a right triangle.

          If lengths are scaled by $k$, areas are scaled by $k^2$. A triangle of area 5 with every side tripled has area 45.
    problems:
      - id: bend-between-parallels
        title: A bend between parallel lines
        skill: 1
        variants:
          - {a: 35, b: 130}
          - {a: 42, b: 145}
          - {a: 55, b: 140}
        prompt: |
          In the figure, lines $m$ and $n$ are parallel. What is the value of $x$?
        figures:
          - alt: Parallel lines m and n. A segment leaves m downward to the right at @{a} degrees to m. Another leaves n upward to the right, at @{b} degrees to the leftward part of n. They meet between the lines in an angle of x degrees that opens to the left.
            diagram: |
              point V 6,2 hidden
              point P 6-2/tan(@{a}deg),4 hidden
              point Q 6-2/tan(@{180 - b}deg),0 hidden
              line 1,4 8,4
              line 1,0 8,0
              text 8,4 "m" right
              text 8,0 "n" right
              line P V Q
              angle V P 8,4 "@{a}°"
              angle V Q 1,0 "@{b}°"
              angle P V Q "x°"
        number:
          answer: a + 180 - b
          slips:
            - value: a + b
              why: That uses @{b}° as an alternate angle. The lower part of $x$ matches its supplement.
            - value: b - a
              why: That is the supplement of $x$, found by treating $x$ and the two acute angles at the lines as the angles of one triangle.
        verify: 'u = [-cosd(a), sind(a)]; v = [cosd(b), -sind(b)]; near(cosd(answer), u * v)'
        steps:
          - title: Draw a third parallel line through the bend
            text: |
              This splits the unknown angle into an upper and a lower part, each of which forms a Z with one of the given lines.
          - title: Find each part
            text: |
              The upper part is alternate to the @{a}° angle, so it is @{a}°. The lower part is alternate to the angle beside the @{b}° angle, which is $180 - @{b} = @{180 - b}$ degrees.
          - title: Put the parts together
            text: |
              The two parts fill the angle at the bend.
              $$x = @{a} + @{180 - b} = @{a + 180 - b}$$
        takeaway: At a bend between parallel lines, add a third parallel line and use alternate angles twice.
      - id: polygons-from-angles
        title: Four regular polygons
        skill: 1
        prompt: |
          Each fact describes a regular polygon. Match the fact to the number of sides.
        match:
          - left: Each exterior angle is 40°
            right: 9 sides
            why: The exterior angles total 360°, which is nine times 40°.
          - left: Each interior angle is 150°
            right: 12 sides
            why: Each exterior angle is then 30°, and twelve of those make 360°.
          - left: The interior angles total 1,440°
            right: 10 sides
            why: That is the angle sum of 8 triangles, and a polygon has two more sides than triangles.
          - left: An interior angle is 3 times an exterior one
            right: 8 sides
            why: The pair fills 180°, so the exterior angle is 45°.
        steps:
          - title: Reduce each fact about one corner to an exterior angle
            text: |
              An interior angle and its exterior angle add to 180°. An interior angle of 150° leaves 30°, and a split of 3 to 1 leaves $180/4 = 45$ degrees.
          - title: Divide each into a full turn
            text: |
              The equal exterior angles total 360°.
              $$\frac{360}{40} = 9, \quad \frac{360}{30} = 12, \quad \frac{360}{45} = 8$$
          - title: Use the angle sum for the remaining polygon
            text: |
              From $180(n - 2) = 1440$ we get $n - 2 = 8$, so $n = 10$.
        takeaway: The quickest way to a regular polygon's number of sides is 360 divided by an exterior angle.
      - id: chained-isosceles
        title: Two isosceles triangles side by side
        skill: 1
        kind: chain
        variants:
          - {t: 105}
          - {t: 96}
          - {t: 84}
        let:
          u: (180 - t) / 3
        prompt: |
          In triangle $ABC$, point $D$ lies on side $AC$, and $AD = DB = BC$. Angle $ABC$ measures @{t}°. What is the measure of angle $C$?
        figures:
          - alt: Triangle ABC with D on side AC. Segments AD, DB and BC are marked equal.
            diagram: |
              point A 0,0 nodot
              point D 4,0 nodot below
              point B D+4<@{2 * u} nodot above
              point C 4+8*cos(@{2 * u}deg),0 nodot
              line A B
              line D C
              line A D ticks=1
              line D B ticks=1
              line B C ticks=1
        choice:
          show: '@{it}°'
          right: {value: 2 * u}
          wrong:
            - value: u
              why: That is angle $A$. Angle $C$ is twice as large.
            - value: (180 - t) / 2
              why: That makes angles $A$ and $C$ equal, but $AB$ is not one of the equal segments.
            - value: t - u
              why: That is angle $DBC$, at the top of the smaller triangle, not one of its base angles.
            - value: 180 - t
              why: That is the sum of angles $A$ and $C$.
        verify: 'angleA = atan2d(sind(answer), 1 + cosd(answer)); near(angleA + answer + t, 180)'
        steps:
          - title: Name the base angles of triangle ABD
            text: |
              Since $AD = DB$, angles $A$ and $ABD$ are equal. Call each $x$.
          - title: Carry the angle into triangle DBC
            text: |
              Angle $BDC$ is an exterior angle of triangle $ABD$, so it is $x + x = 2x$. Since $DB = BC$, angle $C$ is also $2x$.
          - title: Add the angles of the large triangle
            text: |
              Angles $A$, $C$ and $ABC$ total 180°.
              $$\begin{aligned} x + 2x + @{t} &= 180 \\ x &= @{u} \end{aligned}$$
              So angle $C$ measures $2 \times @{u} = @{2 * u}$ degrees.
        takeaway: Name one angle, and let equal sides and exterior angles carry it across the figure.
      - id: altitude-to-hypotenuse
        title: The height of a right triangle
        skill: 2
        kind: chain
        variants:
          - {p: 4, q: 9, k: 6, key: equal}
          - {p: 4, q: 12, k: 7, key: b}
          - {p: 5, q: 13, k: 8, key: a}
        prompt: |
          In triangle $ABC$, angle $ABC$ is a right angle and $BD$ is perpendicular to $AC$. Also, $AD = @{p}$ and $DC = @{q}$. Compare the quantities.

          **Quantity A:** The length of $BD$

          **Quantity B:** @{k}
        figures:
          - alt: Right triangle ABC rests on its hypotenuse AC. The altitude from B meets AC at D, with AD equal to @{p} and DC equal to @{q}.
            diagram: |
              point A 0,0 nodot
              point D @{p},0 nodot below
              point C @{p + q},0 nodot
              point B @{p},sqrt(@{p * q}) nodot above
              line A B C
              line A D "@{p}" below
              line D C "@{q}" below
              line B D
              rightangle A B C
              rightangle C D B
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: That takes $BD$ to be half the hypotenuse, @{(p + q) / 2}, which holds only when $D$ is the midpoint.
            - id: b
              text: Quantity B is greater
              why: That treats triangle $ABD$ as isosceles, with $BD = @{p}$. In fact $BD^2 = @{p * q}$.
            - id: equal
              text: The two quantities are equal
              why: The length rounds to @{k}, but its square is @{p * q} and not @{k^2}.
            - id: unknown
              text: The relationship cannot be determined
              why: No leg is given, but only one height above $D$ makes the angle at $B$ a right angle.
        verify: 'h = root(f(y) = atand(p / y) + atand(q / y) - 90, 1, 20); answer == ["b", "equal", "a"][sign(round(h - k, 5)) + 2]'
        steps:
          - title: Look for equal angles in the two small triangles
            text: |
              Both have a right angle at $D$. Angle $A$ and angle $DBC$ each add to 90° with angle $C$, so they are equal. Triangles $ADB$ and $BDC$ are similar.
          - title: Match the corresponding legs
            text: |
              Write $h$ for $BD$. The short leg over the long leg is the same in both triangles.
              $$\frac{@{p}}{h} = \frac{h}{@{q}}$$
              Cross-multiplying gives $h^2 = @{p * q}$.
          - title: Compare the squares
            text: |
              Both quantities are positive, so squaring keeps their order. We have @{p * q} against $@{k}^2 = @{k^2}$, so @{key == "a" ? "Quantity A is greater" : key == "b" ? "Quantity B is greater" : "the quantities are equal"}.
        takeaway: The altitude to a hypotenuse makes two similar triangles, so its square is the product of the two pieces.
      - id: thirty-and-forty-five
        title: An area from two angles and a side
        skill: 2
        kind: chain
        variants:
          - {c: 12}
          - {c: 8}
          - {c: 20}
        let:
          h: c / 2
          s: h^2 / 2
        prompt: |
          In triangle $ABC$, angle $A$ measures 30°, angle $C$ measures 45°, and $AB = @{c}$. What is the area of the triangle?
        figures:
          - alt: Triangle ABC with base AC, a 30 degree angle at A and a 45 degree angle at C. Side AB is @{c}.
            diagram: |
              point A 0,0 nodot
              point B 6.928,4 nodot above
              point C 10.928,0 nodot
              polygon A B C "@{c}" "" ""
              angle C A B "30°"
              angle B C A "45°"
        choice:
          show: '$@{it[1]} + @{surd(it[3], it[2])}$'
          right: {value: '[s, s, 3]'}
          wrong:
            - value: '[2 * s, 2 * s, 3]'
              why: That is base times height, without the factor of one half.
            - value: '[s, s, 2]'
              why: That uses $\sqrt2$ for the long leg of the 30° triangle. That ratio belongs to the 45° triangle's hypotenuse.
            - value: '[3 * s, s, 3]'
              why: That puts the long leg opposite the 30° angle, making the height $@{surd(3, h)}$.
            - value: '[4 * s, 4 * s, 3]'
              why: That multiplies the base by the slanted side, @{c}. The area is half the base times the perpendicular height, @{h}.
        verify: 'AC = c * sind(105) / sind(45); near(answer[1] + answer[2] * sqrt(answer[3]), c * AC * sind(30) / 2)'
        steps:
          - title: Drop a perpendicular that keeps both known angles
            text: |
              The altitude from $B$ meets $AC$ at a point $D$. It makes a 30°-60°-90° triangle on the left and a 45°-45°-90° triangle on the right.
          - title: Solve the triangle that has a known side
            text: |
              The hypotenuse $AB$ is @{c}. The height $BD$ faces the 30° angle, so it is half of that, @{h}. The long leg is $AD = @{surd(3, h)}$.
          - title: Complete the base
            text: |
              The 45° triangle has equal legs, so $DC = @{h}$ and $AC = @{h} + @{surd(3, h)}$.
          - title: Take half of height times base
            text: |
              Half the height is @{h / 2}, and it multiplies both terms.
              $$@{h / 2}(@{h} + @{surd(3, h)}) = @{s} + @{surd(3, s)}$$
        takeaway: An altitude turns a triangle with angles of 30, 45 or 60 degrees into special right triangles that share a side.
      - id: parallel-cut-from-areas
        title: A length from two areas
        skill: 2
        kind: chain
        variants:
          - {S: 18, T: 32, a: 9}
          - {S: 32, T: 66, a: 16}
          - {S: 20, T: 25, a: 8}
        let:
          k: sqrt((S + T) / S)
        prompt: |
          In the figure, $DE$ is parallel to $BC$. Triangle $ADE$ has area @{S}, and quadrilateral $DBCE$ has area @{T}. If $AD = @{a}$, what is the length of $DB$? The figure is not drawn to scale.
        figures:
          - alt: Triangle ABC with D on AB and E on AC. Segment DE is parallel to the base BC.
            diagram: |
              point A 3,5 nodot above
              point B 0,0 nodot
              point C 8,0 nodot
              point D 1.5,2.5 nodot left
              point E 5.5,2.5 nodot right
              polygon A B C
              line D E
              height 160
        number:
          answer: a * (k - 1)
          slips:
            - value: a * k
              why: That is the whole side $AB$, which includes $AD$.
            - value: a * T / S
              why: That makes lengths proportional to areas. Areas of similar figures go with the square of length.
            - value: a * (S + T) / S
              why: That multiplies $AD$ by the ratio of the areas, with no square root, and does not subtract $AD$.
            - value: a * (1 - 1 / k)
              why: The length $DB$ is $@{frac(1 - 1 / k)}$ of the whole side $AB$, and that takes the fraction of $AD$ instead.
        verify: 'near(integrate(f(x) = x, a, a + answer) / integrate(g(x) = x, 0, a), T / S)'
        steps:
          - title: Pick out the two similar figures
            text: |
              The parallel line gives triangles $ADE$ and $ABC$ the same angles. The larger has area $@{S} + @{T} = @{S + T}$. The quadrilateral is not similar to either.
          - title: Turn the area ratio into a length ratio
            text: |
              Areas scale with the square of lengths, so take a square root.
              $$\frac{AB}{AD} = \sqrt{\frac{@{S + T}}{@{S}}} = \sqrt{@{frac(S + T, S)}} = @{frac(k)}$$
          - title: Find the whole side and subtract
            text: |
              The whole side is $AB = @{frac(k)} \times @{a} = @{a * k}$. That leaves $DB = @{a * k} - @{a} = @{a * (k - 1)}$.
        takeaway: Compare a small triangle with the whole triangle, and take the square root to pass from areas to lengths.
  - id: areas-and-circles
    title: Areas and Circles
    cards:
      - title: Areas need a perpendicular height
        text: |
          A parallelogram's area is base times height, and a triangle's is half of that. A trapezoid's area is its height times the average of its parallel sides. A slanted side is never the height, but a right triangle often supplies it.

          An equilateral triangle of side $s$ has height $s\sqrt3/2$ and area $s^2\sqrt3/4$. With $s = 2$, the area is $\sqrt3$. For an odd shape, add or subtract shapes that you know.
      - title: A sector is a fraction of a circle
        text: |
          A circle of radius $r$ has circumference $2\pi r$ and area $\pi r^2$. A sector takes the same fraction of both, its angle over 360°.

          With radius 4, a 90° sector has an arc of $2\pi$ and an area of $4\pi$. Removing the right triangle, whose area is 8, leaves the shaded sliver with area $4\pi - 8$.
        figures:
          - alt: A quarter circle of radius 4. The region between its arc and the chord joining the arc's ends is shaded.
            diagram: |
              polygon 4<0 4<5 4<10 4<15 4<20 4<25 4<30 4<35 4<40 4<45 4<50 4<55 4<60 4<65 4<70 4<75 4<80 4<85 4<90 fill blue
              polygon 0,0 4,0 0,4 "4" "" "4"
              rightangle 4,0 0,0 0,4
              height 140
      - title: Draw the radius
        text: |
          Most circle problems open up once you draw a radius to each important point. All radii are equal, and a **tangent** line is perpendicular to the radius at the point where it touches.

          A polygon is **inscribed** in a circle when its corners lie on the circle. A circle is inscribed in a polygon when it touches every side. For a 6 by 8 rectangle inscribed in a circle, the diagonal of 10 is a diameter, so the circle's area is $25\pi$.
    problems:
      - id: isosceles-trapezoid
        title: A trapezoid with no height given
        skill: 3
        variants:
          - {a: 8, b: 18, s: 13}
          - {a: 9, b: 21, s: 10}
          - {a: 7, b: 15, s: 5}
        let:
          w: (b - a) / 2
          h: sqrt(s^2 - w^2)
        prompt: |
          The parallel sides of the trapezoid have lengths @{a} and @{b}, and each of the other sides has length @{s}. What is its area?
        figures:
          - alt: A trapezoid with bottom @{b}, top @{a} and two slanted sides of @{s}.
            diagram: |
              polygon 0,0 @{b},0 @{b - w},@{h} @{w},@{h} "@{b}" "@{s}" "@{a}" "@{s}" fill
              height 150
        number:
          answer: h * (a + b) / 2
          slips:
            - value: s * (a + b) / 2
              why: That uses a slanted side as the height.
            - value: h * b
              why: That uses the longer base alone, which gives the rectangle around the trapezoid.
        verify: 'half = (a + b + 2 * s) / 2; near(answer, sqrt((half - a) * (half - b) * (half - s)^2))'
        steps:
          - title: Cut a right triangle from each end
            text: |
              Drop perpendiculars from the ends of the top side. The slanted sides are equal, so the extra length of the bottom is shared equally: $(@{b} - @{a})/2 = @{w}$ at each end.
          - title: Find the height
            text: |
              Each end triangle has hypotenuse @{s} and base @{w}.
              $$h = \sqrt{@{s}^2 - @{w}^2} = @{h}$$
          - title: Multiply by the average width
            text: |
              The width changes steadily from @{b} to @{a}.
              $$@{h} \times \frac{@{a} + @{b}}{2} = @{h * (a + b) / 2}$$
        takeaway: When only slanted sides are given, cut off a right triangle to find the height.
      - id: perimeter-and-diagonal
        title: A rectangle from its perimeter and diagonal
        skill: 3
        kind: chain
        variants:
          - {P: 32, d: 12}
          - {P: 26, d: 11}
          - {P: 40, d: 16}
        let:
          s: P / 2
        prompt: |
          A rectangle has a perimeter of @{P} and a diagonal of length @{d}. What is its area?
        number:
          answer: (s^2 - d^2) / 2
          slips:
            - value: s^2 - d^2
              why: That is $2xy$, the middle term of the square, which is twice the area.
            - value: (P / 4)^2
              why: That assumes a square, whose diagonal would not be @{d}.
        verify: 'w = root(f(x) = hypot(x, P / 2 - x) - d, 0, P / 4); near(answer, w * (P / 2 - w))'
        steps:
          - title: Write both facts in terms of the sides
            text: |
              Call the sides $x$ and $y$. Half the perimeter gives $x + y = @{s}$. The diagonal is a hypotenuse, so $x^2 + y^2 = @{d^2}$.
          - title: Square the sum to bring in the product
            text: |
              The area is $xy$, which appears in $(x + y)^2$.
              $$x^2 + 2xy + y^2 = @{s^2}$$
          - title: Subtract the squares
            text: |
              That leaves $2xy = @{s^2} - @{d^2} = @{s^2 - d^2}$, so the area is @{(s^2 - d^2) / 2}. The sides themselves were never needed.
        takeaway: A sum and a sum of squares give the product without giving the separate numbers.
      - id: sector-perimeter
        title: The distance around a sector
        skill: 4
        kind: chain
        variants:
          - {t: 80, K: 18}
          - {t: 150, K: 60}
          - {t: 135, K: 24}
        let:
          r: sqrt(360 * K / t)
          arc: 2 * r * t / 360
        prompt: |
          A sector of a circle has a central angle of @{t}° and an area of $@{K}\pi$. What is the perimeter of the sector?
        figures:
          - alt: A sector with a central angle of @{t} degrees.
            diagram: |
              sector 0,0 4 0..@{t} fill
              angle 4,0 0,0 4<@{t} "@{t}°"
              height 130
        choice:
          show: '$@{it[1]}\pi @{term(it[2])}$'
          right: {value: '[arc, 2 * r]'}
          wrong:
            - value: '[arc, 0]'
              why: That is the arc alone. The boundary also includes two radii.
            - value: '[arc, r]'
              why: That includes only one of the two straight edges.
            - value: '[arc / 2, 2 * r]'
              why: That takes the circumference to be $\pi r$ instead of $2\pi r$.
            - value: '[2 * r, 2 * r]'
              why: That uses the whole circumference instead of the sector's share of it.
        verify: 'R = root(f(x) = x^2 * t / 360 - K, 0, 50); near(answer[2], 2 * R) and near(answer[1] * R / 2, K)'
        steps:
          - title: Scale the sector up to the whole circle
            text: |
              The sector is $\frac{@{t}}{360} = @{frac(t, 360)}$ of the circle, so
              $$r^2 = @{K} \div @{frac(t, 360)} = @{r^2}$$
              The radius is @{r}.
          - title: Take the same fraction of the circumference
            text: |
              The full circumference is $@{2 * r}\pi$.
              $$@{frac(t, 360)} \times @{2 * r}\pi = @{arc}\pi$$
          - title: Add the straight edges
            text: |
              Two radii close the shape, so the perimeter is $@{arc}\pi + @{2 * r}$.
        takeaway: A sector's perimeter is its arc plus two radii.
      - id: radius-from-tangent
        title: A circle measured from outside
        skill: 4
        kind: chain
        variants:
          - {t: 12, d: 8}
          - {t: 15, d: 9}
          - {t: 21, d: 9}
        let:
          r: (t^2 - d^2) / (2 * d)
        prompt: |
          In the figure, $PT$ is tangent at $T$ to the circle with center $O$, and segment $OP$ crosses the circle at $Q$. If $PT = @{t}$ and $PQ = @{d}$, what is the circumference of the circle? The figure is not drawn to scale.
        figures:
          - alt: A circle with center O and an outside point P. The tangent PT has length @{t}. Segment OP crosses the circle at Q, and QP has length @{d}.
            diagram: |
              point O 0,0 left
              circle O 3
              point P 7.5,0 right
              point Q 3,0 below-right
              point T 1.2,2.75 above
              line T P "@{t}" above
              line O Q
              line Q P "@{d}" below
              height 170
        choice:
          show: '$@{it}\pi$'
          right: {value: 2 * r}
          wrong:
            - value: r
              why: That is $\pi r$, only half of the circumference.
            - value: r^2
              why: That is $\pi r^2$, the area of the circle.
            - value: 2 * (t - d)
              why: That sets $OP$ equal to $PT$, making the radius @{t - d}. But $OP$ is the hypotenuse and is longer.
            - value: 2 * (r + d)
              why: That uses all of $OP$ as the radius. The radius ends at $Q$.
        verify: near(d * (d + answer), t^2)
        steps:
          - title: Draw the radius to the point of tangency
            text: |
              A tangent is perpendicular to that radius, so triangle $OTP$ has a right angle at $T$. Both $OT$ and $OQ$ equal $r$, which makes the hypotenuse $r + @{d}$.
          - title: Apply the Pythagorean theorem
            text: |
              $$r^2 + @{t}^2 = (r + @{d})^2$$
              Expand the right side, and $r^2$ cancels.
              $$\begin{aligned} @{t^2} &= @{2 * d}r + @{d^2} \\ r &= @{r} \end{aligned}$$
          - title: Go around the circle
            text: |
              The circumference is $2\pi r = @{2 * r}\pi$. As a check on the radius, $@{r}^2 + @{t}^2 = @{r + d}^2$.
        takeaway: A tangent and a radius form a right angle, and the line to the center is the hypotenuse.
      - id: ring-around-a-polygon
        title: Two circles and the polygon between them
        skill: 4
        kind: chain
        variants:
          - {n: 4, shape: A square, short: square, m: 1, lead: 'The', key: equal, kind: '45°-45°-90°', ratio: '\frac{1}{\sqrt2}', role: either leg}
          - {n: 3, shape: An equilateral triangle, short: triangle, m: 2, lead: 'Twice the', key: a, kind: '30°-60°-90°', ratio: '\frac{1}{2}', role: the short leg}
          - {n: 6, shape: A regular hexagon, short: hexagon, m: 0.5, lead: 'Half the', key: b, kind: '30°-60°-90°', ratio: '\frac{\sqrt3}{2}', role: the long leg}
        let:
          f: round(cosd(180 / n)^2, 6)
          corners: 'n == 4 ? "4<45 4<135 4<225 4<315" : n == 3 ? "4<90 4<210 4<330" : "4<0 4<60 4<120 4<180 4<240 4<300"'
        prompt: |
          @{shape} is inscribed in a circle, and a smaller circle is inscribed in the @{short}. Compare the quantities.

          **Quantity A:** The area of the ring between the two circles

          **Quantity B:** @{lead} area of the smaller circle
        figures:
          - alt: A large circle passes through every corner of the @{short}, and a smaller circle touches every side.
            diagram: |
              circle 0,0 4 blue
              polygon @{corners}
              circle 0,0 4*cos(pi/@{n}) blue
              height 170
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: That counts the whole large circle. Without the smaller circle, the ring is only $@{frac(1 - f)}$ of it.
            - id: b
              text: Quantity B is greater
              why: That uses the ratio of the radii as the ratio of the areas. Squaring it shows that the smaller circle is only $@{frac(f)}$ of the larger.
            - id: equal
              text: The two quantities are equal
              why: Areas are hard to judge by eye. As shares of the large circle, the quantities are $@{frac(1 - f)}$ and $@{frac(m * f)}$.
            - id: unknown
              text: The relationship cannot be determined
              why: No length is given, but the shape fixes the ratio of the radii, and both areas scale together.
        verify: 'R = 1 / (2 * sind(180 / n)); r = 1 / (2 * tand(180 / n)); answer == ["b", "equal", "a"][sign(round(R^2 - r^2 - m * r^2, 8)) + 2]'
        steps:
          - title: Put both radii in one right triangle
            text: |
              From the center, draw the large radius $R$ to a corner and the small radius $r$ to the midpoint of an adjoining side. The angle between them is half of $360^\circ/@{n}$, or @{180 / n}°, so this is a @{kind} triangle.
          - title: Find the ratio of the radii
            text: |
              The hypotenuse is $R$, and $r$ has the length of @{role}.
              $$\frac{r}{R} = @{ratio}$$
          - title: Compare shares of the large circle
            text: |
              Areas go with the square of the radius, so the smaller circle is $@{frac(f)}$ of the larger. The ring is the other $@{frac(1 - f)}$, and Quantity B is $@{frac(m * f)}$. So @{key == "a" ? "Quantity A is greater" : key == "b" ? "Quantity B is greater" : "the quantities are equal"}.
        takeaway: In a regular polygon, the inner and outer radii are a leg and the hypotenuse of one right triangle.
      - id: overlapping-circles
        title: The overlap of two circles
        skill: 3
        kind: chain
        variants:
          - {r: 6}
          - {r: 12}
          - {r: 18}
        let:
          S: r^2 / 6
          T: r^2 / 4
        prompt: |
          Two circles of radius @{r} have centers $P$ and $Q$, and each passes through the center of the other. What is the area of the shaded region that lies inside both?
        figures:
          - alt: Two equal circles, each passing through the other's center. The lens-shaped overlap is shaded.
            plot: |
              x -1.7..1.7 hidden
              y -1.1..1.1 hidden
              axes equal nogrid
              shade sqrt(1 - (abs(x) + 0.5)^2), -sqrt(1 - (abs(x) + 0.5)^2) on=-0.5..0.5
              circle -0.5,0 1
              circle 0.5,0 1
              point -0.5,0 "P" left
              point 0.5,0 "Q" right
        choice:
          show: '$@{it[1]}\pi @{term(-it[2], "\sqrt{3}")}$'
          right: {value: '[4 * S, 2 * T]'}
          wrong:
            - value: '[4 * S, 0]'
              why: That adds two 120° sectors, which counts the two triangles that they share twice.
            - value: '[2 * S, T]'
              why: That is only half of the overlap, on one side of a line of symmetry.
            - value: '[4 * S, 4 * T]'
              why: That is the four curved slivers without the two triangles that they surround.
            - value: '[2 * S, 0]'
              why: That is a single 120° sector, which misses the two slivers outside its straight edges.
        verify: 'near(answer[1] * pi - answer[2] * sqrt(3), 4 * integrate(f(x) = sqrt(r^2 - x^2), r / 2, r), 0.0001)'
        steps:
          - title: Join the centers to each other and to the crossing points
            text: |
              All five segments are radii, so they form two equilateral triangles of side @{r}. The overlap is these two triangles and four identical slivers.
            figures:
              - alt: Inside the overlap, two equilateral triangles share the side PQ. A curved sliver lies outside each of their other four sides.
                diagram: |
                  point P -2,0 left
                  point Q 2,0 right
                  circle P 4
                  circle Q 4
                  polygon P 0,3.464 Q 0,-3.464 fill orange
                  line P Q orange
                  height 180
          - title: Find the area of one triangle
            text: |
              Its height is $@{surd(3, r / 2)}$, from the 30°-60°-90° ratios.
              $$\tfrac12(@{r})(@{surd(3, r / 2)}) = @{surd(3, T)}$$
          - title: Find the area of one sliver
            text: |
              A sliver is a 60° sector with a triangle removed. The sector is a sixth of $@{r^2}\pi$, so the sliver is $@{S}\pi - @{surd(3, T)}$.
          - title: Add four slivers and two triangles
            text: |
              The slivers give $@{4 * S}\pi - @{surd(3, 4 * T)}$, and the triangles add back $@{surd(3, 2 * T)}$. The total is
              $$@{4 * S}\pi - @{surd(3, 2 * T)}$$
        takeaway: Draw radii to the corners of a curved region, and it breaks into sectors and triangles.
  - id: solids-and-sufficiency
    title: Solids, and What a Figure Proves
    cards:
      - title: Boxes and cylinders
        text: |
          For a box or a cylinder, volume is the area of the base times the height. A box with edges $a$, $b$ and $c$ has volume $abc$ and surface area $2(ab + bc + ca)$.

          A cylinder has volume $\pi r^2 h$. Its curved wall unrolls into a rectangle of area $2\pi rh$, and each end is a circle of area $\pi r^2$. With $r = 3$ and $h = 5$, the volume is $45\pi$ and the wall's area is $30\pi$.
      - title: Trust the facts, not the drawing
        text: |
          On the GRE, a geometric figure need not be drawn to scale. You may trust that lines are straight and that points come in the order shown. You may **not** assume that an angle is right, or that lengths are equal, because they look so.

          Try to redraw the figure while keeping every stated fact. Sides of 4 and 6 enclose an area of 12 when they are perpendicular, but almost none when the angle between them is opened nearly flat.
        figures:
          - alt: Two triangles, each with sides 4 and 6. One has a right angle between them, and the other a very wide angle and much less area.
            diagram: |
              polygon 0,0 6,0 0,4 "6" "" "4" fill
              polygon 10.5,0 16.5,0 7.04,2 "6" "" "4" fill
      - title: What sides and angles force
        text: |
          In any triangle, a longer side faces a larger angle, and each side is less than the sum of the other two.

          Think of two sides as a hinge. As the angle between them opens, the third side grows. Sides of 3 and 4 give a third side of exactly 5 at a right angle. It is between 1 and 5 when the angle is acute, and between 5 and 7 when it is obtuse. Such limits may settle a comparison even though no exact value can be found.
    problems:
      - id: box-from-faces
        title: A box known by its faces
        skill: 5
        variants:
          - {p: 12, q: 15, r: 20}
          - {p: 18, q: 24, r: 48}
          - {p: 14, q: 10, r: 35}
        let:
          V: sqrt(p * q * r)
        prompt: |
          Three faces of a rectangular box have areas of @{p}, @{q} and @{r} square inches. What is the volume of the box?
        number:
          answer: V
          unit: in³
          slips:
            - value: p * q * r
              why: That product uses every edge twice, so it is the square of the volume.
            - value: 2 * (p + q + r)
              why: That is the surface area of the box.
        verify: 'a = root(f(x) = (p / x) * (q / x) - r, 0.5, 20); near(answer, a * r)'
        steps:
          - title: Write each face in terms of the edges
            text: |
              The areas differ, so the three faces meet at a corner. With edges $a$, $b$ and $c$, we have $ab = @{p}$, $ac = @{q}$ and $bc = @{r}$.
          - title: Multiply the three equations
            text: |
              Each edge appears twice, so the product is the square of $abc$.
              $$(abc)^2 = @{p} \cdot @{q} \cdot @{r} = @{commas(p * q * r)}$$
          - title: Take the square root
            text: |
              The volume is $\sqrt{@{p * q * r}} = @{V}$ cubic inches. Dividing it by each face gives edges of @{V / r}, @{V / q} and @{V / p} inches, which fit all three areas.
        takeaway: The product of three adjoining faces of a box is the square of its volume.
      - id: looks-like-a-square
        title: A quadrilateral with four equal sides
        skill: 6
        variants:
          - {s: 7, fact: 'The diagonals are perpendicular.', test: 1, key: unknown, reading: 'The diagonals of every rhombus are perpendicular, however far it leans. This fact adds nothing, so the figure may or may not be a square.'}
          - {s: 9, fact: 'The diagonals are equal in length.', test: 2, key: equal, reading: 'Leaning a rhombus stretches one diagonal and shortens the other. Equal diagonals mean that it does not lean, so it is a square.'}
          - {s: 6, fact: 'One diagonal is longer than the other.', test: 3, key: b, reading: 'A square has equal diagonals. So this rhombus leans, whatever the drawing suggests, and its height is less than its side.'}
        prompt: |
          Each side of quadrilateral $ABCD$ has length @{s}. @{fact} The figure is not necessarily drawn to scale. Compare the quantities.

          **Quantity A:** The area of $ABCD$

          **Quantity B:** @{s^2}
        figures:
          - alt: Quadrilateral ABCD, drawn to look like a square, with every side labeled @{s}. No angles are marked.
            diagram: |
              point A 0,0 nodot
              point B 4,0 nodot
              point C 4,4 nodot
              point D 0,4 nodot
              polygon A B C D "@{s}" "@{s}" "@{s}" "@{s}"
              height 150
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: Leaning makes the figure look longer, but its height can never exceed its side, so its area is at most @{s^2}.
            - id: b
              text: Quantity B is greater
              why: That assumes that the figure leans. A square fits every stated fact and has an area of exactly @{s^2}.
            - id: equal
              text: The two quantities are equal
              why: That trusts the drawing. Nothing stated makes the corners right angles.
            - id: unknown
              text: The relationship cannot be determined
              why: The sides alone would leave it open, but the fact about the diagonals decides whether the figure is a square.
        verify: 'ok(t) = test == 1 ? true : (test == 2) == near(sind(t / 2), cosd(t / 2)); v = map(filter([30, 60, 90, 120], ok), g(t) = sign(round(s^2 * sind(t) - s^2, 8))); answer == (min(v) != max(v) ? "unknown" : ["b", "equal", "a"][v[1] + 2])'
        steps:
          - title: See what the sides alone allow
            text: |
              Four equal sides make a rhombus, which can lean. Its base is @{s} and its height is at most @{s}. So its area is @{s^2} if it is a square, and less otherwise.
          - title: Ask whether the extra fact decides the shape
            text: |
              @{reading}
          - title: Compare every shape that remains
            text: |
              The area @{key == "unknown" ? "can be equal to or less than" : key == "equal" ? "must be exactly" : "must be less than"} @{s^2}, so @{key == "unknown" ? "the relationship cannot be determined" : key == "equal" ? "the quantities are equal" : "Quantity B is greater"}.
        takeaway: Equal sides do not fix a quadrilateral's angles, so look for a stated fact that does.
      - id: side-facing-an-obtuse-angle
        title: The third side of a triangle
        skill: 6
        kind: chain
        variants:
          - {p: 8, q: 15, B: 17, key: a}
          - {p: 9, q: 12, B: 18, key: unknown}
          - {p: 7, q: 24, B: 31, key: b}
        let:
          c: sqrt(p^2 + q^2)
        prompt: |
          In triangle $PQR$, $PQ = @{p}$ and $QR = @{q}$. The measures of angles $P$ and $R$ add to less than 90°. Compare the quantities.

          **Quantity A:** The length of $PR$

          **Quantity B:** @{B}
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: Being the longest side is not enough. If angle $Q$ is barely over 90°, then $PR$ is barely over @{c}.
            - id: b
              text: Quantity B is greater
              why: That keeps angle $Q$ too narrow. It can be nearly straight, which makes $PR$ almost @{p + q}.
            - id: equal
              text: The two quantities are equal
              why: That treats the triangle as fixed. Angle $Q$ can be anywhere strictly between 90° and 180°, and $PR$ changes with it.
            - id: unknown
              text: The relationship cannot be determined
              why: The length is not fixed, but it is always strictly between @{c} and @{p + q}, which is enough.
        verify: 's = map([91, 110, 135, 160, 179], f(t) = sign(hypot(q - p * cosd(t), p * sind(t)) - B)); answer == (min(s) != max(s) ? "unknown" : ["b", "equal", "a"][s[1] + 2])'
        steps:
          - title: Find what is known about the angle between the given sides
            text: |
              The three angles add to 180°. Since $P$ and $R$ take less than 90°, angle $Q$ is more than 90°.
          - title: Work out the two limiting shapes
            text: |
              A right angle at $Q$ would give
              $$PR = \sqrt{@{p}^2 + @{q}^2} = @{c}$$
              Opening the angle lengthens $PR$, toward $@{p} + @{q} = @{p + q}$ as the triangle flattens. Neither limit is reached.
          - title: Set Quantity B against the range
            text: |
              We have $@{c} < PR < @{p + q}$. @{key == "a" ? "Every such length exceeds Quantity B, so Quantity A is greater" : key == "b" ? "Every such length is below Quantity B, so Quantity B is greater" : "Quantity B is inside this range, so the relationship cannot be determined"}.
        takeaway: The side facing an obtuse angle is longer than the hypotenuse would be and shorter than the other two sides together.
      - id: rod-in-a-tank
        title: A rod standing in a tank
        skill: 5
        kind: chain
        variants:
          - {R: 6, r: 2, h: 16}
          - {R: 10, r: 4, h: 21}
          - {R: 8, r: 2, h: 15}
        let:
          H: h * R^2 / (R^2 - r^2)
        prompt: |
          An upright cylindrical tank, 40 inches tall with an inside radius of @{R} inches, holds water @{h} inches deep. A solid cylindrical rod, 40 inches long with a radius of @{r} inches, is stood upright on the bottom of the tank. How many inches deep is the water now?
        choice:
          show: '@{round(it, 2)}'
          right: {value: H}
          wrong:
            - value: h + h * r^2 / R^2
              why: That counts only the first @{h} inches of the rod. As the water rises, more of the rod is submerged.
            - value: h * R / (R - r)
              why: That scales the depth by radii. The water spreads over an area, so the radii must be squared.
            - value: h * R^2 / (R - r)^2
              why: That subtracts the radii before squaring. The ring's area is the difference of the two circles' areas.
            - value: H - h
              why: That is how far the water rises, not its new depth.
        verify: 'near(answer, iterate(f(d) = h + pi * r^2 * d / (pi * R^2), h, 40))'
        steps:
          - title: Find the quantity that does not change
            text: |
              The volume of water is the same before and after. In cubic inches it is
              $$\pi \times @{R}^2 \times @{h} = @{R^2 * h}\pi$$
          - title: Find the base that the water now covers
            text: |
              The rod is as tall as the tank, so at every level the water fills a ring around it.
              $$@{R^2}\pi - @{r^2}\pi = @{R^2 - r^2}\pi$$
          - title: Divide the volume by the new base
            text: |
              Depth is volume over base area.
              $$\frac{@{R^2 * h}\pi}{@{R^2 - r^2}\pi} = @{H}$$
              That is less than 40 inches, so nothing spills.
        takeaway: When an object sticks out of the water, divide the unchanged volume by the base area that is left.
      - id: drilled-cube
        title: The surface of a drilled cube
        skill: 5
        kind: chain
        variants:
          - {s: 10, d: 4}
          - {s: 8, d: 6}
          - {s: 12, d: 8}
        let:
          r: d / 2
          F: 6 * s^2
        prompt: |
          A cylindrical hole of diameter @{d} is drilled straight through a solid cube of edge @{s}, from the center of one face to the center of the opposite face. What is the total surface area of the solid that remains, including the inside of the hole?
        choice:
          show: '$@{F} @{signed(it)}\pi$'
          right: {value: d * s - 2 * r^2}
          wrong:
            - value: d * s
              why: That adds the wall of the hole but keeps the two circles that were drilled away.
            - value: -2 * r^2
              why: That removes the two circles but leaves out the new wall inside the hole.
            - value: d * s - r^2
              why: That removes only one circle. The hole breaks through two faces.
            - value: -r^2 * s
              why: That subtracts the volume of the hole from an area.
        verify: 'pierced = s^2 - integrate(f(x) = 2 * pi * x, 0, d / 2); near(6 * s^2 + answer * pi, 4 * s^2 + 2 * pierced + slope(V(x) = pi * x^2 * s, d / 2))'
        steps:
          - title: Start with the undrilled cube
            text: |
              Six square faces have an area of $6 \times @{s}^2 = @{F}$.
          - title: Remove the two openings
            text: |
              The hole has radius @{r}, and it takes a circle out of each of two faces.
              $$2 \times \pi \times @{r}^2 = @{2 * r^2}\pi$$
          - title: Find the new surface inside
            text: |
              The wall of the hole unrolls into a rectangle, one circumference wide and one edge long.
              $$@{d}\pi \times @{s} = @{d * s}\pi$$
          - title: Combine the gain and the loss
            text: |
              The net gain is $@{d * s}\pi - @{2 * r^2}\pi = @{d * s - 2 * r^2}\pi$, so the area is $@{F} + @{d * s - 2 * r^2}\pi$.
        takeaway: Cutting into a solid removes some surface and exposes more, so account for both.
      - id: angle-from-a-median
        title: An angle judged from three lengths
        skill: 6
        kind: chain
        variants:
          - {h: 5, m: 6, key: b}
          - {h: 7, m: 7, key: equal}
          - {h: 9, m: 8, key: a}
        let:
          rel: 'm > h ? "<" : m < h ? ">" : "="'
        prompt: |
          In triangle $PQR$, point $S$ is the midpoint of $PR$. Also, $PR = @{2 * h}$ and $QS = @{m}$. The figure is not drawn to scale. Compare the quantities.

          **Quantity A:** The measure of angle $PQR$

          **Quantity B:** 90°
        figures:
          - alt: Triangle PQR with base PR. A segment joins Q to S, the midpoint of PR.
            diagram: |
              point P 0,0 nodot
              point S 4,0 nodot below
              point R 8,0 nodot
              point Q 2.6,4.6 nodot above
              line P Q R
              line P S ticks=1
              line S R ticks=1
              line Q S "@{m}"
              height 170
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: Facing a long side does not make an angle obtuse. That would need $QS$ to be less than half of $PR$.
            - id: b
              text: Quantity B is greater
              why: That trusts the drawing. The angle is acute only when $QS$ is more than half of $PR$.
            - id: equal
              text: The two quantities are equal
              why: A right angle needs $QS$ to be exactly half of $PR$, which is @{h}, and here it is @{m}.
            - id: unknown
              text: The relationship cannot be determined
              why: Segment $QS$ can swing around $S$, but in every position it compares in the same way with $PS$ and $SR$, and that is what decides.
        verify: 'A(t) = atan2d(m * sind(t), m * cosd(t) - h) - atan2d(m * sind(t), m * cosd(t) + h); s = map([10, 45, 90, 130, 170], f(t) = sign(round(A(t) - 90, 6))); answer == (min(s) != max(s) ? "unknown" : ["b", "equal", "a"][s[1] + 2])'
        steps:
          - title: Split the angle between the two small triangles
            text: |
              Let angle $PQS$ be $x$ and angle $SQR$ be $y$, so that Quantity A is $x + y$. The midpoint gives $PS = SR = @{h}$.
          - title: Compare angles by the sides that face them
            text: |
              In triangle $PQS$, angle $x$ faces a side of @{h} and angle $P$ faces a side of @{m}. So $x @{rel} P$. In triangle $SQR$, the same lengths give $y @{rel} R$.
          - title: Use the angle sum of the large triangle
            text: |
              Adding the two results gives
              $$x + y @{rel} P + R$$
              The two sides together make 180°, so $x + y$ is @{key == "a" ? "more than" : key == "b" ? "less than" : "exactly"} half of that. @{key == "a" ? "Quantity A is greater" : key == "b" ? "Quantity B is greater" : "The quantities are equal"}.
        takeaway: Facts can settle a comparison without fixing the shape, because larger angles always face longer sides.
