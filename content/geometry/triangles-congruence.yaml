skills:
  - Find interior and exterior angles of triangles, including isosceles ones
  - Limit the length of a side with the triangle inequality
  - Choose the criterion that makes two triangles congruent
  - Arrange a congruence proof in a logical order
  - Divide a median at the centroid
  - Use the equal distances from a circumcenter or an incenter
lessons:
  - id: angles-and-sides
    title: Angles and Sides of a Triangle
    cards:
      - title: The angles of a triangle
        text: |
          The three angles of any triangle total 180°. Extending a side makes an **exterior angle**, which equals the sum of the two interior angles that are not next to it. Here $45^\circ + 75^\circ = 120^\circ$.

          In an **isosceles** triangle, the angles opposite the two equal sides are equal, and they are called base angles. If the angle between the equal sides is 80°, the other two share 100° and are 50° each.
        figures:
          - alt: A triangle has angles of 45 and 75 degrees. The exterior angle at its third vertex is 120 degrees.
            diagram: |
              point T 5.379<45 hidden
              polygon 0,0 6,0 T fill
              line 6,0 8.5,0 dashed
              angle 6,0 0,0 T "45°"
              angle 0,0 T 6,0 "75°"
              angle 8,0 6,0 T "120°"
              height 140
      - title: The triangle inequality
        text: |
          A straight path is shorter than a detour, so any two sides of a triangle must total **more** than the third. To test three lengths, add the two shortest and compare with the longest.

          If two sides are known, the third lies strictly between their difference and their sum. With sides of 4 and 10,
          $$6 < x < 14$$
          At exactly 6 or 14, the triangle collapses into a segment.
    problems:
      - id: rods-that-close
        title: Three rods that make a triangle
        skill: 2
        prompt: |
          Which three rods can be joined end to end to form a triangle?
        choice:
          right: 6 cm, 13 cm and 8 cm
          wrong:
            - text: 5 cm, 12 cm and 7 cm
              why: The two shorter rods total exactly 12 cm, so they lie flat along the longest.
            - text: 15 cm, 4 cm and 9 cm
              why: The sums that include 15 cm pass, but the two shorter rods total only 13 cm.
            - text: 6 cm, 6 cm and 14 cm
              why: Two equal rods do not guarantee a triangle. Together these span only 12 cm of the 14 cm.
        steps:
          - title: Choose the one comparison that can fail
            text: |
              A sum that includes the longest rod always beats the remaining rod. So compare only the two shorter rods with the longest.
          - title: Make that comparison for each set
            text: |
              The sum has to be strictly greater.
              $$\begin{aligned} 6 + 8 &> 13 \\ 5 + 7 &= 12 \\ 4 + 9 &< 15 \\ 6 + 6 &< 14 \end{aligned}$$
          - title: Picture what each result means
            text: |
              A sum that falls short leaves a gap, and an equal sum closes only when the rods lie flat. The 6 cm and 8 cm rods have 1 cm to spare, so they meet away from the 13 cm rod and make a triangle.
        takeaway: Three lengths make a triangle only when the two shortest total more than the longest.
      - id: exterior-angle-algebra
        title: An exterior angle from expressions
        skill: 1
        variants:
          - {g: 48, a: 3, b: 7, c: 7, d: 25}
          - {g: 55, a: 4, b: 9, c: 9, d: 11}
          - {g: 40, a: 2, b: 14, c: 5, d: 21}
        let:
          X: (g + b + d) / (c - a)
          t: c * X - d
        prompt: |
          Side $AC$ of $\triangle ABC$ is extended to $D$. Given $m\angle A = @{g}^\circ$, $m\angle B = (@{a}x + @{b})^\circ$ and $m\angle BCD = (@{c}x - @{d})^\circ$, what is $m\angle BCD$?
        figures:
          - alt: Triangle ABC has an angle of @{g} degrees at A. Side AC continues past C to D, making the exterior angle BCD.
            diagram: |
              point A 0,0 nodot
              point C 6,0 nodot below
              point D 9,0 below
              point B @{6 * sind(t) / sind(t - g)}<@{g} nodot
              polygon A B C fill
              line C D
              angle C A B "@{g}°"
              angle D C B
              height 160
        number:
          answer: t
          unit: °
          slips:
            - value: 180 - t
              why: That is the interior angle at $C$, which is the supplement of the exterior one.
            - value: X
              why: That is the value of $x$, which still has to go into $@{c}x - @{d}$.
        verify: near(g + a * (answer + d) / c + b + (180 - answer), 180)
        steps:
          - title: Relate the exterior angle to the interior ones
            text: |
              It equals the sum of the angles at $A$ and $B$, since either amount makes 180° with $\angle ACB$.
              $$@{c}x - @{d} = @{g} + (@{a}x + @{b})$$
          - title: Solve for the variable
            text: |
              Subtract $@{a}x$ from both sides and add @{d}.
              $$\begin{aligned} @{c - a}x &= @{g + b + d} \\ x &= @{X} \end{aligned}$$
          - title: Evaluate the exterior angle
            text: |
              It has $@{c}(@{X}) - @{d} = @{t}$ degrees. As a check, angle $B$ is @{t - g}°, and $@{g} + @{t - g} = @{t}$.
        takeaway: An exterior angle equals the sum of the two interior angles that it does not touch.
      - id: count-third-sides
        title: How many third sides fit
        skill: 2
        variants:
          - {a: 5, b: 12}
          - {a: 7, b: 11}
          - {a: 8, b: 14}
        prompt: |
          Two sides of a triangle are @{a} cm and @{b} cm long. The third side is a whole number of centimeters. How many different lengths could it have?
        number:
          answer: 2 * a - 1
          slips:
            - value: 2 * a + 1
              why: That includes @{b - a} cm and @{a + b} cm, which would flatten the triangle into a segment.
            - value: a + b - 1
              why: That uses only the upper limit. A very short third side cannot close the gap either.
            - value: 2 * a - 2
              why: That subtracts the shortest possible length from the longest, which leaves one of them uncounted.
        verify: answer == countOf(f(n) = n + a > b and n + b > a and a + b > n, 1, 100)
        steps:
          - title: Find the upper limit
            text: |
              The third side must be shorter than the other two together, which total $@{a} + @{b} = @{a + b}$ cm.
          - title: Find the lower limit
            text: |
              With the @{a} cm side, it must total more than @{b} cm. So it is longer than $@{b} - @{a} = @{b - a}$ cm.
          - title: Count the whole numbers strictly between
            text: |
              They run from @{b - a + 1} to @{a + b - 1}, with both of those included.
              $$@{a + b - 1} - @{b - a + 1} + 1 = @{2 * a - 1}$$
        takeaway: A third side lies strictly between the difference and the sum of the other two.
      - id: isosceles-inside-isosceles
        title: One isosceles triangle inside another
        skill: 1
        kind: chain
        variants:
          - {g: 40}
          - {g: 44}
          - {g: 32}
        let:
          B: (180 - g) / 2
        prompt: |
          In $\triangle ABC$, $AB = AC$ and $m\angle A = @{g}^\circ$. Point $D$ is on side $AC$, with $BD = BC$. What is $m\angle ABD$?
        figures:
          - alt: Isosceles triangle ABC has its apex angle of @{g} degrees at A. Segment BD meets side AC at D and is marked equal to the base BC.
            diagram: |
              point B 0,0 nodot
              point C 4,0 nodot
              point A 2,@{2 * tand(B)} nodot
              point D 4<@{g} nodot right
              line B A C
              line B C ticks=1 blue
              line B D ticks=1 blue
              angle B A C "@{g}°"
              height 230
        number:
          answer: B - g
          unit: °
          slips:
            - value: B / 2
              why: That assumes that $BD$ bisects the angle at $B$, which is not given.
            - value: g
              why: That is $m\angle DBC$, the other part of the angle at $B$.
        verify: 'BC = 2 * sind(g / 2); near(sind(g) / sind(180 - g - answer), BC)'
        steps:
          - title: Find the base angles of the large triangle
            text: |
              Since $AB = AC$, angles $ABC$ and $C$ share what is left of 180° equally.
              $$\frac{180^\circ - @{g}^\circ}{2} = @{B}^\circ$$
          - title: Move to the small isosceles triangle
            text: |
              In $\triangle BCD$, the equal sides meet at $B$, so the angles at $C$ and $D$ are both @{B}°. That leaves $\angle DBC$ with
              $$180^\circ - 2 \times @{B}^\circ = @{g}^\circ$$
          - title: Take that part from the whole angle
            text: |
              Angles $ABD$ and $DBC$ together make $\angle ABC$.
              $$m\angle ABD = @{B}^\circ - @{g}^\circ = @{B - g}^\circ$$
        takeaway: In each isosceles triangle, find where the equal sides meet, because the equal angles are at the other two vertices.
      - id: diagonal-in-two-triangles
        title: A brace shared by two triangles
        skill: 2
        kind: chain
        variants:
          - {a: 5, b: 7, c: 13, d: 6}
          - {a: 6, b: 9, c: 16, d: 7}
          - {a: 8, b: 10, c: 17, d: 5}
        let:
          L: (c - d + a + b) / 2
        prompt: |
          A hinged frame has sides $AB = @{a}$, $BC = @{b}$, $CD = @{c}$ and $DA = @{d}$. A brace of length $x$ joins $A$ to $C$. Which range gives all the values of $x$ for which both $ABC$ and $ACD$ are triangles?
        figures:
          - alt: Brace AC, of length x, is shared by triangle ABC, with sides @{a} and @{b}, and triangle ACD, with sides @{c} and @{d}.
            diagram: |
              point A 0,0 left
              point C @{L},0 right
              point B @{a}<@{acosd((a^2 + L^2 - b^2) / (2 * a * L))}
              point D @{d}<@{-acosd((d^2 + L^2 - c^2) / (2 * d * L))}
              polygon A B C D "@{a}" "@{b}" "@{c}" "@{d}"
              line A C "x" blue
              height 190
        choice:
          show: '$@{it[1]} < x < @{it[2]}$'
          right: {value: '[c - d, a + b]'}
          wrong:
            - value: '[b - a, a + b]'
              why: That satisfies $\triangle ABC$ alone. The shorter of those braces cannot close $\triangle ACD$.
            - value: '[c - d, c + d]'
              why: That satisfies $\triangle ACD$ alone. Sides $AB$ and $BC$ cannot span @{a + b} or more.
            - value: '[b - a, c + d]'
              why: That includes lengths that suit either triangle, but the brace must suit both at once.
        verify: 'ok(p, q, r) = 2 * max(p, q, r) < p + q + r; everywhere(f(s) = (ok(a, b, s) and ok(c, d, s)) == (s > answer[1] and s < answer[2]), 0, 30)'
        steps:
          - title: Bound the brace in one triangle
            text: |
              In $\triangle ABC$, it lies between the difference and the sum of @{b} and @{a}.
              $$@{b - a} < x < @{a + b}$$
          - title: Bound it in the other
            text: |
              In $\triangle ACD$, the other sides are @{c} and @{d}.
              $$@{c - d} < x < @{c + d}$$
          - title: Keep only the overlap
            text: |
              Both conditions must hold, so take the greater lower limit and the smaller upper limit.
              $$@{c - d} < x < @{a + b}$$
        takeaway: A side that belongs to two triangles must satisfy the triangle inequality in each.
  - id: proving-congruence
    title: Proving Triangles Congruent
    cards:
      - title: Three well-chosen parts are enough
        text: |
          **Congruent** triangles have the same size and shape. These matching parts prove it.

          - **SSS**: three sides
          - **SAS**: two sides and the angle between them
          - **ASA**: two angles and the side between them
          - **AAS**: two angles and a side not between them
          - **HL**: the hypotenuse and a leg of right triangles

          Three angles fix only the shape. Two sides and an angle that is not between them (**SSA**) can fit two different triangles, as shown.
        figures:
          - alt: From one angle and one fixed side, a second side of a given length can swing to meet the base in two different places.
            diagram: |
              line 7,0 0,0 5,3
              line 5,3 7,0 ticks=1 blue
              line 5,3 3,0 ticks=1 blue dashed
              angle 7,0 0,0 5,3
              height 110
      - title: The shape of a congruence proof
        text: |
          Collect three pairs of equal parts, and name the criterion. Only then may you say that the **other** corresponding parts are equal. Figures often supply a pair for free: a shared side, a shared angle, vertical angles, or alternate interior angles at parallel lines.

          Letter order shows what matches. If $PQ = XY$, $QR = YZ$ and $\angle Q \cong \angle Y$, then $\triangle PQR \cong \triangle XYZ$ by SAS. It follows that $PR = XZ$.
    problems:
      - id: facts-to-criteria
        title: Sorting sets of matching parts
        skill: 3
        prompt: |
          In each case, the listed parts of $\triangle ABC$ equal the corresponding parts of $\triangle DEF$. No angle is known to be a right angle. Match each list to the criterion that it fits directly.
        match:
          - left: $AB$, $BC$ and $\angle B$
            right: SAS
            why: The two sides meet at $B$, so the angle lies between them.
          - left: $AC$, $\angle A$ and $\angle C$
            right: ASA
            why: The side joins the vertices of the two angles.
          - left: $BC$, $\angle A$ and $\angle B$
            right: AAS
            why: The side between these angles would be $AB$, and $BC$ is a different side.
          - left: $AB$, $BC$ and $\angle A$
            right: Not always congruent
            why: The angle is not between the two sides, so this is SSA.
        steps:
          - title: Separate the lists by how many sides they give
            text: |
              Two lists give two sides and an angle. The other two give one side and two angles.
          - title: With two sides, locate the angle
            text: |
              Sides $AB$ and $BC$ share the letter $B$, so $\angle B$ is between them and gives SAS. With $\angle A$ instead, side $BC$ may swing into two positions.
          - title: With two angles, locate the side
            text: |
              $AC$ runs from $\angle A$ to $\angle C$, which gives ASA. $BC$ does not run from $\angle A$ to $\angle B$, which gives AAS.
        takeaway: A criterion depends on where the parts sit around the triangle, not on the order in which they are listed.
      - id: bow-tie-criterion
        title: Two triangles that meet at a point
        skill: 3
        kind: chain
        prompt: |
          Segments $AD$ and $BC$ cross at $M$, which is the midpoint of both. Using only this and the angles formed at $M$, which criterion proves $\triangle AMB \cong \triangle DMC$?
        figures:
          - alt: Segments AD and BC cross at M. Segments AB and CD complete two triangles that meet at M like a bow tie.
            diagram: |
              point M 0,0 above
              point A -4,1.8 nodot
              point B -2.6,-1.6 nodot
              point D 4,-1.8 nodot
              point C 2.6,1.6 nodot
              polygon A M B fill
              polygon D M C fill
              height 150
        choice:
          right: SAS
          wrong:
            - text: SSS
              why: $AB$ and $DC$ do turn out to be equal, but we learn that only after the triangles are proved congruent.
            - text: ASA
              why: That needs a second pair of angles. We are not told that $AB$ and $CD$ are parallel.
            - text: HL
              why: That applies only to right triangles, and no right angle is given.
        steps:
          - title: Turn the midpoint into equal lengths
            text: |
              $M$ halves both segments, so $AM = DM$ and $BM = CM$. That gives two pairs of sides.
          - title: Look for a pair that the figure supplies
            text: |
              $\angle AMB$ and $\angle DMC$ are vertical angles, so they are equal.
          - title: Check where the angle sits
            text: |
              In each triangle, the two known sides meet at $M$. The angle is between them, so the criterion is SAS.
        takeaway: Two crossing segments always supply a pair of equal vertical angles.
      - id: isosceles-bisector-proof
        title: A proof in an isosceles triangle
        skill: 4
        prompt: |
          In $\triangle ABC$, $AB = AC$, and the bisector of $\angle A$ meets $BC$ at $D$. Order this proof that $AD$ is perpendicular to $BC$.
        figures:
          - alt: Triangle ABC has equal sides AB and AC. Segment AD runs from A to the point D on BC.
            diagram: |
              point A 0,4 nodot
              point B -3,0 nodot
              point C 3,0 nodot
              point D 0,0 nodot below
              line A B ticks=1
              line A C ticks=1
              line B C
              line A D blue
              height 160
        order:
          - text: $\angle BAD \cong \angle CAD$
            why: This comes straight from the bisector, and the congruence depends on it.
          - text: $\triangle BAD \cong \triangle CAD$ by SAS
            why: SAS needs the equal angles at $A$, along with the given sides and the shared side.
          - text: $\angle ADB \cong \angle ADC$ as corresponding parts
            why: Corresponding parts can be used only after the triangles are congruent.
          - text: $\angle ADB$ is half of a straight angle
            why: The two angles at $D$ split 180° evenly only because they are equal.
          - text: $AD \perp BC$
            why: This restates that the angle at $D$ is 90°.
        steps:
          - title: Collect three pairs of equal parts
            text: |
              We are given $AB = AC$, and both small triangles have the side $AD$. The bisector makes the angles between those sides equal.
          - title: Use the congruence to reach the angles at the base
            text: |
              The triangles are congruent by SAS, so their corresponding angles $ADB$ and $ADC$ are equal.
          - title: Turn equal angles into right angles
            text: |
              Those two angles form a linear pair, so each is $180^\circ \div 2 = 90^\circ$. That makes $AD$ perpendicular to $BC$.
        takeaway: To prove lines perpendicular, show that they form a linear pair of equal angles.
      - id: fact-that-is-not-enough
        title: The extra fact that fails
        skill: 3
        kind: chain
        prompt: |
          In quadrilateral $ABCD$, side $AB$ is parallel to side $DC$. Which extra fact would **not** be enough to prove $\triangle ABC \cong \triangle CDA$?
        figures:
          - alt: Quadrilateral ABCD has AB along the bottom, parallel to DC along the top. The diagonal AC is drawn.
            diagram: |
              point A 0,0 nodot
              point B 6,0 nodot
              point C 7.5,3 nodot
              point D 1.5,3 nodot
              line A B midarrow
              line D C midarrow
              line A D
              line B C
              line A C blue
              height 140
        choice:
          right: $BC = DA$
          wrong:
            - text: $AB = CD$
              why: That is enough. The equal alternate interior angles lie between these sides and $AC$, which gives SAS.
            - text: $\angle B \cong \angle D$
              why: That is enough. With the alternate interior angles and the shared side, it gives AAS.
            - text: $BC \parallel AD$
              why: That is enough. It gives a second pair of alternate interior angles along $AC$, and so ASA.
        steps:
          - title: List what is known already
            text: |
              The triangles share $AC$. The parallel sides make $\angle BAC \cong \angle DCA$, as alternate interior angles. So we have one side and one angle.
          - title: See what would complete a criterion
            text: |
              Any second pair of angles gives ASA or AAS. A second side gives SAS only if it forms the known angle with $AC$, and that means $AB$ and $CD$.
          - title: Test the remaining pair of sides
            text: |
              $BC$ and $DA$ are opposite the known angles, which is SSA. This trapezoid has $AB \parallel DC$ and $BC = DA$, yet its two triangles differ.
            figures:
              - alt: An isosceles trapezoid ABCD, whose diagonal AC cuts it into two triangles of different sizes.
                diagram: |
                  point A 0,0 nodot
                  point B 8,0 nodot
                  point C 6,3 nodot
                  point D 2,3 nodot
                  line A B
                  line D C
                  line A D ticks=1
                  line B C ticks=1
                  line A C blue
                  height 120
        takeaway: When you have a side and an angle, a second side completes SAS only if it encloses that angle.
      - id: two-congruences-in-a-row
        title: A proof that needs two congruences
        skill: 4
        kind: chain
        prompt: |
          In the figure, $AB = AD$ and $CB = CD$. Point $E$ lies on segment $AC$. Order this proof that $\triangle BED$ is isosceles.
        figures:
          - alt: Kite ABCD has AB equal to AD and CB equal to CD. Point E on diagonal AC is joined to B and to D.
            diagram: |
              point A 0,0 nodot left
              point B 2,2.3 nodot above
              point D 2,-2.3 nodot below
              point C 9,0 nodot right
              point E 4.4,0 above-right
              line A B ticks=1
              line A D ticks=1
              line C B ticks=2
              line C D ticks=2
              line A C
              line B E D blue
              height 180
        order:
          - text: $\triangle ABC \cong \triangle ADC$ by SSS
            why: This uses only the two given pairs and the shared side $AC$.
          - text: $\angle BAE \cong \angle DAE$
            why: These are corresponding angles of the two large triangles, so that congruence is needed.
          - text: $\triangle ABE \cong \triangle ADE$ by SAS
            why: The equal angles at $A$ are the included angles for this pair.
          - text: $BE = DE$
            why: These are corresponding sides of the two small triangles.
          - text: $\triangle BED$ is isosceles
            why: This needs two of its sides to be known equal.
        steps:
          - title: Work backward from the goal
            text: |
              We need $BE = DE$, and those are sides of $\triangle ABE$ and $\triangle ADE$. These triangles have $AB = AD$ and share $AE$, but the angles at $A$ are not yet known to be equal.
          - title: Get the missing pair from other triangles
            text: |
              The same angles belong to $\triangle ABC$ and $\triangle ADC$, which are congruent by SSS. So $\angle BAE \cong \angle DAE$.
          - title: Write the argument forward
            text: |
              The large triangles give the angles, and the angles give the small triangles by SAS. Those give $BE = DE$, which makes $\triangle BED$ isosceles.
        takeaway: If a congruence lacks one pair of parts, look for another pair of triangles that contains them.
  - id: triangle-centers
    title: Centers of a Triangle
    cards:
      - title: Medians meet at the centroid
        text: |
          A **median** joins a vertex to the midpoint of the opposite side. The three medians meet at the **centroid**, the point where the triangle would balance.

          The centroid cuts every median into two pieces, and the piece that touches the vertex is **twice** as long as the other. So think in thirds. A median of length 12 has 8 on the vertex side and 4 on the midpoint side.
        figures:
          - alt: Three medians meet at G. On one of them, the piece from the vertex to G is 8 and the piece from G to the midpoint is 4.
            diagram: |
              polygon -10,0 10,0 2,11.83
              line -10,0 6,5.915 gray thin
              line 10,0 -4,5.915 gray thin
              line 2,11.83 0.667,3.943 "8" blue right
              line 0.667,3.943 0,0 "4" orange right
              point 0.667,3.943 "G" above-left
              height 160
      - title: Two centers with equal distances
        text: |
          The **perpendicular bisectors** of the sides meet at the **circumcenter**. It is equally far from the three **vertices**. In a right triangle, it is the midpoint of the hypotenuse.

          The **angle bisectors** meet at the **incenter**. It is equally far from the three **sides**, with each distance measured along a perpendicular.

          Those perpendiculars make right triangles. If a circumcenter is 3 from a side of length 8, it is $\sqrt{3^2 + 4^2} = 5$ from every vertex.
    problems:
      - id: whole-median
        title: A median from one of its pieces
        skill: 5
        variants:
          - {g: 14}
          - {g: 18}
          - {g: 22}
        prompt: |
          Point $G$ is the centroid of $\triangle ABC$, and $AM$ is a median. If $AG = @{g}$, what is $AM$?
        figures:
          - alt: Median AM runs from vertex A through G to M, the midpoint of BC.
            diagram: |
              point A 2.5,4.5 nodot
              point B 0,0 nodot
              point C 8,0 nodot
              point M 4,0 below
              point G 3.5,1.5 right
              line B A C
              line B M ticks=1
              line M C ticks=1
              line A M blue
              height 160
        number:
          answer: 1.5 * g
          slips:
            - value: 2 * g
              why: That puts the centroid halfway along the median. It is two thirds of the way from the vertex.
            - value: 3 * g
              why: That treats $AG$ as the short piece, but the piece that touches the vertex is the long one.
            - value: g / 2
              why: That is $GM$ alone, without $AG$.
        verify: 'G = ([0, answer] + [-3, 0] + [3, 0]) / 3; near(norm(G - [0, answer]), g)'
        steps:
          - title: Decide which piece of the median is given
            text: |
              $AG$ touches the vertex, so it is twice as long as $GM$.
          - title: Find the other piece
            text: |
              Halving gives $GM = @{g} \div 2 = @{g / 2}$.
          - title: Join the pieces
            text: |
              The median runs from $A$ through $G$ to $M$.
              $$AM = @{g} + @{g / 2} = @{1.5 * g}$$
        takeaway: The centroid lies two thirds of the way from a vertex to the opposite midpoint.
      - id: choose-a-center
        title: Finding a fair location
        skill: 6
        variants:
          - {story: Three straight roads enclose a triangular park. A fountain inside it must be equally far from all three roads., key: angles, part: sides, locus: the bisector of the angle between them, center: incenter}
          - {story: Three farmhouses stand at the corners of a triangle. A well must be equally far from all three houses., key: perps, part: vertices, locus: the perpendicular bisector of the side that joins them, center: circumcenter}
        prompt: |
          @{story} The triangle's sides all have different lengths. Which lines of the triangle meet at the right place?
        choice:
          pick: key
          options:
            - id: angles
              text: The bisectors of its angles
              why: These meet at the incenter, which is equally far from the sides and not from the corners.
            - id: perps
              text: The perpendicular bisectors of its sides
              why: These meet at the circumcenter, which is equally far from the corners and not from the sides.
            - id: medians
              text: The medians to the midpoints of its sides
              why: These meet at the balance point, which is not equally far from the corners or from the sides of this triangle.
            - id: altitudes
              text: The perpendiculars from corners to sides
              why: These are the altitudes. In this triangle they bisect neither sides nor angles, so they give no equal distances.
        steps:
          - title: Decide which parts of the triangle the distances go to
            text: |
              In this story, the three equal distances are measured to the triangle's @{part}.
          - title: Satisfy two of them at a time
            text: |
              To be equally far from two of the @{part}, the point must lie on @{locus}.
          - title: Satisfy all three
            text: |
              Where two such lines cross, all three distances are equal, so the third line passes through as well. That point is the @{center}.
        takeaway: Angle bisectors give equal distances to sides, and perpendicular bisectors give equal distances to vertices.
      - id: centroid-algebra
        title: A median's pieces as expressions
        skill: 5
        kind: chain
        variants:
          - {a: 4, b: 6, c: 3, d: 2}
          - {a: 5, b: 2, c: 4, d: 5}
          - {a: 6, b: 10, c: 5, d: 7}
        let:
          X: (b + 2 * d) / (2 * c - a)
          s: c * X - d
        prompt: |
          In $\triangle PQR$, the medians $PS$ and $QT$ cross at $G$. If $PG = @{a}x + @{b}$ and $GS = @{c}x - @{d}$, how long is $PS$?
        number:
          answer: 3 * s
          slips:
            - value: 2 * s
              why: That is $PG$, which is only two thirds of the median.
            - value: X
              why: That is $x$, from which the two pieces of the median still have to be found.
        verify: near((2 * answer / 3 - b) / a, (answer / 3 + d) / c)
        steps:
          - title: Identify the crossing point
            text: |
              Two medians cross at the centroid. So $PG$, which touches the vertex, is twice $GS$.
              $$@{a}x + @{b} = 2(@{c}x - @{d})$$
          - title: Solve for the variable
            text: |
              Double both terms of the shorter piece.
              $$\begin{aligned} @{a}x + @{b} &= @{2 * c}x - @{2 * d} \\ @{b + 2 * d} &= @{2 * c - a}x \\ x &= @{X} \end{aligned}$$
          - title: Find both pieces and add them
            text: |
              Now $GS = @{c}(@{X}) - @{d} = @{s}$, and $PG$ is twice that.
              $$PS = @{2 * s} + @{s} = @{3 * s}$$
        takeaway: To balance a centroid equation, double the piece that touches the midpoint.
      - id: incenter-to-another-side
        title: From the incenter to a side
        skill: 6
        kind: chain
        variants:
          - {h: 13, t: 12}
          - {h: 17, t: 15}
          - {h: 26, t: 24}
        let:
          r: sqrt(h^2 - t^2)
          A: 2 * atand(r / t)
          w: t + r / tand(20)
        prompt: |
          Point $I$ is the incenter of $\triangle ABC$. Segment $ID$ is perpendicular to $AB$, and $IE$ is perpendicular to $BC$. If $AI = @{h}$ and $AD = @{t}$, what is $IE$?
        figures:
          - alt: I is inside triangle ABC. Perpendiculars from I meet AB at D and BC at E. AI is @{h} and AD is @{t}.
            diagram: |
              point A 0,0 nodot
              point B @{w},0 nodot
              point C @{w * sind(40) / sind(40 + A)}<@{A} nodot
              point I @{t},@{r} above
              point D @{t},0 nodot below
              point E I+@{r}<50 nodot above-right
              polygon A B C
              line A I "@{h}" blue above
              line A D "@{t}" below
              line D I E blue
              rightangle I D B
              rightangle I E B
        number:
          answer: r
          slips:
            - value: h
              why: That equates a distance to a side with a distance to a vertex. The equal distances are the perpendicular ones.
            - value: h / 2
              why: That uses the two-to-one rule, which belongs to the centroid and not to the incenter.
            - value: h - t
              why: That subtracts the lengths in $\triangle ADI$. The Pythagorean theorem subtracts their squares.
        verify: near(answer, t * tan(acos(t / h)))
        steps:
          - title: Find a segment that must equal the one you want
            text: |
              The incenter is equally far from all three sides. $ID$ and $IE$ are two of those perpendicular distances, so $IE = ID$.
          - title: Use the right triangle that contains it
            text: |
              $\triangle ADI$ has its right angle at $D$, so $AI$ is the hypotenuse.
              $$ID^2 = @{h}^2 - @{t}^2 = @{r^2}$$
          - title: Carry the length across
            text: |
              Both perpendiculars are radii of the circle that just fits inside the triangle.
              $$IE = ID = \sqrt{@{r^2}} = @{r}$$
        takeaway: Find the incenter's distance to whichever side is easiest, and you have its distance to all three.
      - id: centroid-of-a-right-triangle
        title: Two centers of a right triangle
        skill: 6
        kind: chain
        variants:
          - {a: 18, b: 24}
          - {a: 30, b: 72}
          - {a: 36, b: 48}
        let:
          c: hypot(a, b)
        prompt: |
          A right triangle has legs of @{a} cm and @{b} cm. How far is its centroid from its circumcenter?
        number:
          answer: c / 6
          unit: cm
          slips:
            - value: c / 3
              why: That is the distance from the centroid to the right-angle vertex, the longer piece of the median.
            - value: c / 2
              why: That is the whole median, from the right-angle vertex to the circumcenter.
            - value: c / 4
              why: That puts the centroid at the middle of the median instead of a third of the way from the hypotenuse.
        verify: 'O = inv([[2 * a, 0], [0, 2 * b]]) * [a^2, b^2]; near(answer, norm(O - [a / 3, b / 3]))'
        steps:
          - title: Locate the circumcenter
            text: |
              In a right triangle, it is the midpoint $M$ of the hypotenuse, whose length is
              $$\sqrt{@{a}^2 + @{b}^2} = @{c}\ \text{cm}$$
          - title: Find the median from the right angle
            text: |
              $M$ is @{c / 2} cm from each end of the hypotenuse. As the circumcenter, it is just as far from the right-angle vertex $C$. So the median $CM$ is @{c / 2} cm.
            figures:
              - alt: The median from the right angle C passes through the centroid G and ends at M, the midpoint of the hypotenuse.
                diagram: |
                  point C 0,0 nodot
                  point M @{b / 2},@{a / 2} above-right
                  point G @{b / 3},@{a / 3} below-right
                  polygon C @{b},0 0,@{a}
                  rightangle @{b},0 C 0,@{a}
                  line C M blue
                  height 140
          - title: Place the centroid on that median
            text: |
              The piece from the centroid to the midpoint is one third of the median.
              $$GM = \frac{@{c / 2}}{3} = @{c / 6}\ \text{cm}$$
        takeaway: The median to a hypotenuse is half as long as the hypotenuse, and it ends at the circumcenter.
