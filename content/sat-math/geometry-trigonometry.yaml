skills:
  - Find areas, surface areas and volumes, and see how they scale
  - Find angles and sides from parallel lines, congruence and similarity
  - Use the Pythagorean theorem and the special right triangles
  - Use sine, cosine and tangent in right triangles and on the unit circle
  - Find arcs, sectors and angles in a circle, in degrees or radians
  - Move between a circle's equation and its center and radius
lessons:
  - id: shapes-and-solids
    title: Angles, Similarity, and Solids
    cards:
      - title: Angle facts and congruence
        text: |
          Angles along a straight line add to 180°, and so do the angles of a triangle. Equal sides of a triangle face equal angles. When a line crosses two **parallel** lines, corresponding angles are equal, and so are alternate interior angles.

          Two triangles are **congruent** if they match in three sides, in two sides and the angle between them, or in two angles and a corresponding side. Angles alone fix the shape but not the size.
      - title: Similar triangles
        text: |
          Two pairs of equal angles make triangles **similar**, so one scale factor links all their sides. Match sides by the angles that they face.

          Here both triangles have a right angle and share the angle on the left. Their bases are 4 and $4 + 2 = 6$, so
          $$h = 3 \times \frac{6}{4} = 4.5$$
          Compare whole sides of the triangles. The piece of length 2 is not a side of either one.
        figures:
          - alt: A right triangle with base 4 and height 3 sits inside a larger right triangle whose base is 2 longer and whose height is h.
            diagram: |
              polygon 0,0 6,0 6,4.5 "" "h" ""
              line 4,0 4,3 "3" left
              rightangle 6,0 4,0 4,3
              rightangle 0,0 6,0 6,4.5
              text 2,-0.5 "4"
              text 5,-0.5 "2"
              height 140
      - title: Solids and scaling
        text: |
          A prism or cylinder has a volume of base area times height, which for a cylinder is $\pi r^2 h$. A cone with the same base and height holds one third as much, and a sphere holds $\frac43\pi r^3$. Surface area is the total area of the faces, so a cube's is $6s^2$.

          If every length is multiplied by $k$, areas are multiplied by $k^2$ and volumes by $k^3$. A model built 10 times as large needs 100 times the paint and holds 1,000 times as much.
    problems:
      - id: isosceles-between-parallels
        title: A triangle between parallel lines
        skill: 2
        kind: chain
        variants:
          - {t: 115}
          - {t: 126}
          - {t: 110}
        let:
          b: 180 - t
          w: round(4 / tand(b), 3)
        prompt: |
          In the figure, lines $m$ and $n$ are parallel, and $AB = AC$. What is the value of $x$?
        figures:
          - alt: Point A is on line m, and B and C are on the parallel line n below, with B on the left. The angle at C between CA and the rightward part of n is @{t} degrees. The angle at A between AB and the leftward part of m is x degrees.
            diagram: |
              point A 0,4 above
              point B -@{w},0 below
              point C @{w},0 below
              line -4.5,4 4.5,4
              line -4.5,0 4.5,0
              text 4.9,4 "m"
              text 4.9,0 "n"
              line A B ticks=1
              line A C ticks=1
              angle 4.5,0 C A "@{t}°"
              angle -4.5,4 A B "x°"
        choice:
          show: '@{it}'
          right: {value: b}
          wrong:
            - value: t
              why: That copies the marked angle, which equals the whole angle from line $m$ on the left around to $AC$.
            - value: 180 - 2 * b
              why: That is angle $BAC$, inside the triangle.
            - value: t / 2
              why: That treats the angles at $A$ and $B$ as the equal pair. The equal angles face the equal sides, so they are at $B$ and $C$.
        verify: w = -4 / tand(t); near(answer, atan2d(4, w))
        steps:
          - title: Move inside the triangle at C
            text: |
              The marked angle and angle $ACB$ together lie along line $n$.
              $$180^\circ - @{t}^\circ = @{b}^\circ$$
          - title: Use the equal sides
            text: |
              Sides $AB$ and $AC$ face the angles at $C$ and $B$, so angle $ABC$ is also $@{b}^\circ$.
          - title: Cross to the other parallel line
            text: |
              Segment $AB$ crosses both parallel lines, so angle $ABC$ and the angle marked $x^\circ$ are alternate interior angles. Therefore $x = @{b}$.
        takeaway: Chase an angle one fact at a time, from the angle you know toward the one you want.
      - id: cylinder-from-circumference
        title: A cylinder measured around its base
        skill: 1
        variants:
          - {r: 8, h: 6}
          - {r: 4, h: 9}
          - {r: 5, h: 12}
        prompt: |
          A right circular cylinder has a volume of $@{r^2 * h}\pi$ cubic inches, and its base has a circumference of $@{2 * r}\pi$ inches. What is the height of the cylinder, in inches?
        choice:
          show: '@{it}'
          right: {value: h}
          wrong:
            - value: r * h / 2
              why: That divides the volume by the circumference instead of by the area of the base.
            - value: h / 4
              why: That uses @{2 * r} as the radius, but it is the diameter.
            - value: 3 * h
              why: That uses the volume formula for a cone, with its factor of one third.
        verify: near(integrate(shell(s) = 2 * pi * s * answer, 0, r), r^2 * h * pi)
        steps:
          - title: Get the radius from the circumference
            text: |
              The distance around is $2\pi r$, so $2\pi r = @{2 * r}\pi$ and $r = @{r}$ inches.
          - title: Find the area of the base
            text: |
              Volume is built from the base's area, not from the distance around it.
              $$\pi(@{r})^2 = @{r^2}\pi$$
          - title: Divide the volume by that area
            text: |
              The volume is the base area times the height, and $\pi$ cancels.
              $$h = \frac{@{r^2 * h}\pi}{@{r^2}\pi} = @{h}$$
        takeaway: The radius is the link between a circle's circumference and its area.
      - id: enough-for-congruence
        title: One more fact for congruence
        skill: 2
        variants:
          - {a: 48, b: 75, s: 14}
          - {a: 35, b: 82, s: 9}
        let:
          c: 180 - a - b
        prompt: |
          In triangle $ABC$, angle $A$ measures $@{a}^\circ$, angle $B$ measures $@{b}^\circ$, and $AB = @{s}$. In triangle $PQR$, angle $P$ measures $@{a}^\circ$ and angle $Q$ measures $@{c}^\circ$. Which additional fact is enough to prove that the two triangles are congruent?
        choice:
          right: $PR = @{s}$
          wrong:
            - text: $PQ = @{s}$
              why: That matches the letters in alphabetical order. Side $PQ$ faces the $@{b}^\circ$ angle, but $AB$ faces the $@{c}^\circ$ angle.
            - text: $QR = @{s}$
              why: Side $QR$ faces the $@{a}^\circ$ angle, so it corresponds to $BC$, which is not @{s} long.
            - text: $\angle R = @{b}^\circ$
              why: That already follows from the other two angles, and equal angles do not fix the size.
        steps:
          - title: Find the third angle of each triangle
            text: |
              Each triangle's angles add to 180°, so angle $C$ is $@{c}^\circ$ and angle $R$ is $@{b}^\circ$. The triangles are similar.
          - title: Pair the vertices by their angles
            text: |
              Equal angles pair $A$ with $P$, $B$ with $R$, and $C$ with $Q$.
          - title: Find the side that must match
            text: |
              Similar triangles are congruent when one pair of corresponding sides is equal. Side $AB$ corresponds to $PR$, so we need $PR = @{s}$.
        takeaway: Corresponding sides are found from equal angles, not from the order of the alphabet.
      - id: trapezoid-under-parallel
        title: The area below a parallel segment
        skill: 1
        kind: chain
        variants:
          - {u: 4, w: 6, S: 8}
          - {u: 6, w: 3, S: 16}
          - {u: 9, w: 6, S: 36}
        let:
          k: (u + w) / u
          t: round(u / (u + w), 4)
          T: S * k^2
        prompt: |
          In triangle $ABC$, segment $DE$ is parallel to $BC$, $AD = @{u}$, and $DB = @{w}$. The area of triangle $ADE$ is @{S}. What is the area of quadrilateral $DBCE$? The figure is not drawn to scale.
        figures:
          - alt: Triangle ABC has D on AB and E on AC, with DE parallel to BC. AD is @{u} and DB is @{w}. Quadrilateral DBCE is shaded.
            diagram: |
              point A 3,5 above
              point B 0,0 left
              point C 7,0 right
              point D 3-3*@{t},5-5*@{t} left
              point E 3+4*@{t},5-5*@{t} right
              polygon D B C E "@{w}" "" "" "" fill
              polygon A D E "@{u}" "" ""
        number:
          answer: T - S
          slips:
            - value: T
              why: That is the area of all of triangle $ABC$, including triangle $ADE$.
            - value: S * k - S
              why: That scales the area by the ratio of the sides. Area scales by the square of that ratio.
        verify: near(answer / S, integrate(f(y) = y, u, u + w) / integrate(f(y) = y, 0, u))
        steps:
          - title: Find the scale factor between the triangles
            text: |
              The parallel segments make equal corresponding angles, so $ADE$ is similar to $ABC$. Compare whole sides.
              $$\frac{AB}{AD} = \frac{@{u} + @{w}}{@{u}} = @{frac(k)}$$
          - title: Scale the area
            text: |
              The base and the height both grow by that factor, so the area of $ABC$ is
              $$@{S} \times @{frac(k)}^2 = @{T}$$
          - title: Remove the small triangle
            text: |
              The quadrilateral is what remains of $ABC$, and $@{T} - @{S} = @{T - S}$.
        takeaway: The areas of similar figures are in the ratio of the squares of their sides.
      - id: block-cut-into-cubes
        title: A block cut into cubes
        skill: 1
        kind: chain
        variants:
          - {n: 3, s: 6}
          - {n: 4, s: 5}
          - {n: 5, s: 4}
        let:
          F: 2 * (n - 1)
          D: F * s^2
        prompt: |
          A right rectangular prism is cut into @{n} identical cubes by @{n - 1} parallel cuts. The total surface area of the cubes is @{D} square inches greater than the surface area of the prism. What was the surface area of the prism, in square inches?
        choice:
          show: '@{commas(it)}'
          right: {value: (4 * n + 2) * s^2}
          wrong:
            - value: 6 * n * s^2
              why: That is the total surface area of the separate cubes.
            - value: 2 * (4 * n + 2) * s^2
              why: That counts one new face for each cut, but a cut exposes a face on both pieces.
            - value: 4 * n * s^2
              why: That counts the prism's four long faces and leaves out its two square ends.
        verify: near(n * 6 * s^2 - answer, 2 * (n - 1) * s^2)
        steps:
          - title: Count the faces that the cuts create
            text: |
              Each cut exposes two squares, one on each side. So @{n - 1} cuts add @{F} squares, and these are the whole increase.
          - title: Find the area of one square face
            text: |
              The cubes are identical, so the new faces share the increase equally.
              $$\frac{@{D}}{@{F}} = @{s^2}\ \text{in}^2$$
          - title: Count the squares on the original prism
            text: |
              Its four long faces hold @{n} squares each, and its two ends hold one each.
              $$(4 \cdot @{n} + 2)(@{s^2}) = @{(4 * n + 2) * s^2}\ \text{in}^2$$
        takeaway: Cutting a solid adds two faces for each cut, and gluing removes two for each joint.
      - id: similar-solids-volume
        title: From surface areas to a volume
        skill: 1
        kind: chain
        variants:
          - {A: 88, V: 48, p: 3, q: 2}
          - {A: 198, V: 162, p: 4, q: 3}
          - {A: 40, V: 16, p: 5, q: 2}
        let:
          B: A * p^2 / q^2
        prompt: |
          Right rectangular prisms P and Q are similar. Their surface areas are @{A} square centimeters and @{B} square centimeters, respectively. The volume of P is @{V} cubic centimeters. What is the volume of Q, in cubic centimeters?
        number:
          answer: V * p^3 / q^3
          unit: cm³
          slips:
            - value: V * p^2 / q^2
              why: That scales the volume by the ratio of the areas, which covers only two of the three dimensions.
            - value: V * p / q
              why: That scales the volume by the ratio of the lengths, which must be cubed.
        verify: near((answer / V)^2, (p^2 / q^2)^3)
        steps:
          - title: Compare the surface areas
            text: |
              If every length of Q is $k$ times that of P, the areas are in the ratio $k^2$.
              $$k^2 = \frac{@{B}}{@{A}} = @{frac(p^2, q^2)}$$
          - title: Step down to the ratio of lengths
            text: |
              Taking the square root of the top and the bottom gives $k = @{frac(p, q)}$.
          - title: Step up to the ratio of volumes
            text: |
              All three dimensions are multiplied by $k$.
              $$@{V} \times @{frac(p^3, q^3)} = @{V * p^3 / q^3}\ \text{cm}^3$$
        takeaway: To go from an area ratio to a volume ratio, take the square root and then cube.
      - id: altitude-to-hypotenuse
        title: An altitude inside a right triangle
        skill: 2
        kind: chain
        variants:
          - {p: 4, h: 6}
          - {p: 9, h: 12}
          - {p: 8, h: 12}
        let:
          q: h^2 / p
        prompt: |
          In triangle $ABC$, angle $ACB$ is a right angle, and $CD$ is perpendicular to $AB$. If $AD = @{p}$ and $CD = @{h}$, what is the area of triangle $ABC$?
        figures:
          - alt: Right triangle ABC has its right angle at C. The altitude CD, of length @{h}, meets the hypotenuse AB at D, and AD is @{p}.
            diagram: |
              point A 0,0 left nodot
              point B @{p + q},0 right nodot
              point C @{p},@{h} above nodot
              point D @{p},0 below nodot
              polygon A B C
              line A D "@{p}" below
              line D C "@{h}" right
              rightangle A C B
              rightangle A D C
        choice:
          show: '@{it}'
          right: {value: (p + q) * h / 2}
          wrong:
            - value: q * h / 2
              why: That is the area of triangle $CDB$. The base of $ABC$ includes $AD$ too.
            - value: p * h
              why: That takes $D$ to be the midpoint of $AB$, which holds only when the legs are equal.
            - value: (p + q) * h
              why: That is base times height, without the factor of one half.
        verify: c = 2 * answer / h; near((p^2 + h^2) + ((c - p)^2 + h^2), c^2)
        steps:
          - title: Look for equal angles in the two small triangles
            text: |
              Angle $A$ and angle $DCB$ each make 90° with angle $ACD$, so they are equal. Both small triangles also have a right angle at $D$, so $ADC$ is similar to $CDB$.
          - title: Match their legs in a proportion
            text: |
              In each triangle, divide the leg that faces the equal angle by the leg beside it.
              $$\frac{DB}{@{h}} = \frac{@{h}}{@{p}}$$
              $$DB = \frac{@{h^2}}{@{p}} = @{q}$$
          - title: Use the hypotenuse as the base
            text: |
              Then $AB = @{p} + @{q} = @{p + q}$, and $CD$ is the height.
              $$\tfrac12(@{p + q})(@{h}) = @{(p + q) * h / 2}$$
        takeaway: The altitude to a hypotenuse splits a right triangle into two triangles similar to each other.
  - id: right-triangles
    title: Right Triangles and Trigonometry
    cards:
      - title: Pythagoras and two special triangles
        text: |
          In a right triangle, $a^2 + b^2 = c^2$, where $c$ is the hypotenuse. Legs of 2 and 6 give $c = \sqrt{40} = 2\sqrt{10}$.

          Half of a square is a **45°-45°-90°** triangle, with sides $s$, $s$ and $s\sqrt{2}$. Half of an equilateral triangle is a **30°-60°-90°** triangle, with sides $s$, $s\sqrt{3}$ and $2s$. Its shortest side faces the 30° angle, so find that side first.
        figures:
          - alt: A 45-45-90 triangle has sides s, s and s root 2. A 30-60-90 triangle has sides s, s root 3 and 2s.
            diagram: |
              polygon 0,0 3,0 3,3 "s" "s" "s√2"
              rightangle 0,0 3,0 3,3
              angle 3,0 0,0 3,3 "45°"
              polygon 4.5,0 9.7,0 9.7,3 "s√3" "s" "2s"
              rightangle 4.5,0 9.7,0 9.7,3
              angle 9.7,0 4.5,0 9.7,3 "30°"
      - title: Three ratios
        text: |
          For an acute angle of a right triangle, **sine** is opposite over hypotenuse, **cosine** is adjacent over hypotenuse, and **tangent** is opposite over adjacent.

          A ratio fixes the shape, not the size. If $\sin A = \frac35$, the sides are $3k$, $4k$ and $5k$ for some $k$.

          The leg opposite one acute angle is adjacent to the other. So when two acute angles add to 90°, the sine of one equals the cosine of the other, as in $\sin 20^\circ = \cos 70^\circ$.
      - title: The unit circle
        text: |
          Turn counterclockwise through an angle $\theta$ from the positive $x$-axis. The point reached on the circle of radius 1 is $(\cos\theta, \sin\theta)$, and $\tan\theta$ is $\frac{y}{x}$. A half turn is $\pi$ radians, or 180°, and whole turns of $2\pi$ change nothing.

          The angle $\frac{5\pi}{4}$ is 225°, which is 45° past the negative $x$-axis. The 45° triangle gives the sizes, and the quadrant gives the signs, so both coordinates are $-\frac{\sqrt2}{2}$.
    problems:
      - id: unit-circle-values
        title: Four values from the unit circle
        skill: 4
        prompt: |
          The angles are in radians. Match each expression to its value.
        match:
          - left: $\sin\frac{5\pi}{6}$
            right: $\frac{1}{2}$
            why: The point at 150° is 30° above the negative $x$-axis, so its height is the short leg.
          - left: $\cos\frac{5\pi}{6}$
            right: $-\frac{\sqrt{3}}{2}$
            why: The point at 150° lies left of the origin by the long leg.
          - left: $\cos\frac{8\pi}{3}$
            right: $-\frac{1}{2}$
            why: One full turn less is 120°, which lies left of the origin by the short leg.
          - left: $\sin\frac{8\pi}{3}$
            right: $\frac{\sqrt{3}}{2}$
            why: The point at 120° is 60° above the negative $x$-axis, so its height is the long leg.
        verify: near([sin(5 * pi / 6), cos(5 * pi / 6), cos(8 * pi / 3), sin(8 * pi / 3)], [0.5, -sqrt(3) / 2, -0.5, sqrt(3) / 2])
        steps:
          - title: Place each angle on the circle
            text: |
              Since $\pi$ is 180°, the angles are 150° and 480°. Removing a full turn from 480° leaves 120°.
          - title: Take the signs from the quadrant
            text: |
              Both points are above the $x$-axis and left of the $y$-axis. So both sines are positive and both cosines are negative.
          - title: Take the sizes from a special triangle
            text: |
              With a hypotenuse of 1, a 30°-60°-90° triangle has legs $\frac12$ and $\frac{\sqrt3}{2}$. At 150° the point is near the $x$-axis, so the short leg is vertical. At 120° the short leg is horizontal.
        takeaway: Remove whole turns, then let the quadrant give the sign and a special triangle give the size.
      - id: area-from-diagonal
        title: A rectangle known by its diagonal
        skill: 3
        variants:
          - {n: 3, w: 4}
          - {n: 2, w: 7}
          - {n: 4, w: 3}
        let:
          m: n^2 + 1
        prompt: |
          The length of a rectangle is @{n} times its width, and its diagonal is $@{w}\sqrt{@{m}}$ centimeters long. What is the area of the rectangle, in square centimeters?
        choice:
          show: '@{it}'
          right: {value: n * w^2}
          wrong:
            - value: n * w^2 / 2
              why: That is the area of the triangle on one side of the diagonal.
            - value: 2 * (n + 1) * w
              why: That is the perimeter of the rectangle.
            - value: m * w^2
              why: That is the square of the diagonal, which is the sum of the squares of the sides, not their product.
        verify: s = sqrt(answer / n); near(hypot(s, n * s), w * sqrt(n^2 + 1))
        steps:
          - title: Treat the diagonal as a hypotenuse
            text: |
              It makes a right triangle with the width $w$ and the length $@{n}w$.
              $$w^2 + (@{n}w)^2 = (@{w}\sqrt{@{m}})^2$$
          - title: Square every factor and solve
            text: |
              The @{n} and the @{w} are squared along with what they multiply.
              $$\begin{aligned} @{m}w^2 &= @{w^2} \cdot @{m} \\ w &= @{w} \end{aligned}$$
          - title: Multiply the two sides
            text: |
              The length is @{n * w} cm, so the area is $@{w} \times @{n * w} = @{n * w^2}$ square centimeters.
        takeaway: A rectangle's diagonal is the hypotenuse of a right triangle whose legs are the sides.
      - id: sine-equals-cosine
        title: A sine that equals a cosine
        skill: 4
        variants:
          - {a: 3, b: 8, c: 5, d: 14}
          - {a: 2, b: 7, c: 6, d: 29}
          - {a: 4, b: 3, c: 7, d: 12}
        let:
          k: (90 - b + d) / (a + c)
          P: a * k + b
        prompt: |
          Acute angles $P$ and $Q$ measure $(@{a}k + @{b})^\circ$ and $(@{c}k - @{d})^\circ$, respectively, where $k$ is a constant. If $\sin P = \cos Q$, what is the measure of angle $Q$?
        choice:
          show: '$@{it}^\circ$'
          right: {value: 90 - P}
          wrong:
            - value: P
              why: That is the measure of angle $P$.
            - value: c * (b + d) / (c - a) - d
              why: That sets the two angles equal. A sine equals a cosine when the angles add to 90°.
            - value: k
              why: That is the value of $k$, which must still go into the expression for angle $Q$.
        verify: near(sind(a * (answer + d) / c + b), cosd(answer))
        steps:
          - title: Say what the equation means for the angles
            text: |
              In a right triangle, the sine of one acute angle is the cosine of the other. So $P$ and $Q$ must add to 90°.
          - title: Solve for the constant
            text: |
              Add the two expressions and collect like terms.
              $$\begin{aligned} @{a + c}k - @{d - b} &= 90 \\ k &= @{k} \end{aligned}$$
          - title: Find the angle that is asked for
            text: |
              Angle $Q$ measures $@{c}(@{k}) - @{d} = @{90 - P}$ degrees. Angle $P$ measures @{P} degrees, and the two do add to 90.
        takeaway: For acute angles, sin P = cos Q means that P and Q are complementary.
      - id: leg-from-tangent
        title: A side from a tangent and a perimeter
        skill: 4
        kind: chain
        variants:
          - {a: 5, b: 12, P: 105}
          - {a: 8, b: 15, P: 120}
          - {a: 7, b: 24, P: 140}
        let:
          c: sqrt(a^2 + b^2)
          k: P / (a + b + c)
        prompt: |
          Triangle $ABC$ is similar to triangle $DEF$, where $A$ corresponds to $D$ and $C$ corresponds to $F$. Angle $C$ is a right angle, and $\tan A = \frac{@{a}}{@{b}}$. If the perimeter of triangle $DEF$ is @{P}, what is the length of $DF$?
        number:
          answer: b * k
          slips:
            - value: a * k
              why: That is $EF$, the leg opposite angle $D$. Side $DF$ is adjacent to it.
            - value: c * k
              why: That is the hypotenuse $DE$. The right angle is at $F$, so $DF$ is a leg.
        verify: t = atan(a / b); near(answer * (1 + tan(t) + 1 / cos(t)), P)
        steps:
          - title: Carry the ratio to the second triangle
            text: |
              Corresponding angles are equal, so $\tan D = \frac{@{a}}{@{b}}$ and the right angle is at $F$. The opposite leg is $EF = @{a}k$ and the adjacent leg is $DF = @{b}k$.
          - title: Find the third side in the same units
            text: |
              The perimeter includes the hypotenuse. Since $\sqrt{@{a}^2 + @{b}^2} = @{c}$, it is $DE = @{c}k$.
          - title: Let the perimeter set the scale
            text: |
              The three sides add to $@{a + b + c}k = @{P}$, so $k = @{k}$.
              $$DF = @{b}(@{k}) = @{b * k}$$
        takeaway: A trigonometric ratio gives the sides up to a scale factor, and one measurement fixes that factor.
      - id: tangent-in-a-quadrant
        title: A tangent beyond the first quadrant
        skill: 4
        kind: chain
        variants:
          - {p: 2, q: 3}
          - {p: 3, q: 4}
          - {p: 2, q: 5}
        let:
          n: q^2 - p^2
        prompt: |
          For an angle of $\theta$ radians, $\cos\theta = -\frac{@{p}}{@{q}}$ and $\frac{\pi}{2} < \theta < \pi$. What is the value of $\tan\theta$?
        choice:
          right:
            value: -sqrt(n) / p
            text: $-\dfrac{\sqrt{@{n}}}{@{p}}$
          wrong:
            - value: sqrt(n) / p
              text: $\dfrac{\sqrt{@{n}}}{@{p}}$
              why: That is the size of the tangent without its sign. Here $y$ is positive and $x$ is negative.
            - value: -p / sqrt(n)
              text: $-\dfrac{@{p}}{\sqrt{@{n}}}$
              why: That divides $x$ by $y$. The tangent is $y$ over $x$.
            - value: sqrt(n) / q
              text: $\dfrac{\sqrt{@{n}}}{@{q}}$
              why: That is $\sin\theta$, which must still be divided by the cosine.
        verify: near(answer, tan(acos(-p / q)))
        steps:
          - title: Picture the point on the unit circle
            text: |
              The angle is between a quarter turn and a half turn. So the point has $x = -\frac{@{p}}{@{q}}$ and a positive $y$.
          - title: Find its height
            text: |
              The radius is 1, so $x^2 + y^2 = 1$.
              $$y^2 = 1 - \frac{@{p^2}}{@{q^2}} = \frac{@{n}}{@{q^2}}$$
              The positive root is $y = \frac{\sqrt{@{n}}}{@{q}}$.
          - title: Divide the height by the x-coordinate
            text: |
              The denominators cancel, and the signs differ.
              $$\tan\theta = \frac{\sqrt{@{n}}}{@{q}} \div \left(-\frac{@{p}}{@{q}}\right) = -\frac{\sqrt{@{n}}}{@{p}}$$
        takeaway: The Pythagorean theorem gives the size of the missing coordinate, and the quadrant gives its sign.
      - id: two-special-triangles
        title: A triangle with no right angle
        skill: 3
        kind: chain
        variants:
          - {h: 6}
          - {h: 10}
          - {h: 7}
        prompt: |
          In triangle $ABC$, angle $A$ measures $30^\circ$, angle $B$ measures $45^\circ$, and $AC = @{2 * h}$. What is the length of $AB$?
        figures:
          - alt: Triangle ABC has base AB, a 30 degree angle at A and a 45 degree angle at B. Side AC is @{2 * h}.
            diagram: |
              point A 0,0 left nodot
              point B 3*sqrt(3)+3,0 right nodot
              point C 3*sqrt(3),3 above nodot
              polygon A B C "" "" "@{2 * h}"
              angle B A C "30°"
              angle C B A "45°"
        choice:
          right:
            value: h + h * sqrt(3)
            text: $@{h} + @{h}\sqrt{3}$
          wrong:
            - value: h * sqrt(2) + h * sqrt(3)
              text: $@{h}\sqrt{2} + @{h}\sqrt{3}$
              why: That uses $BC$, the hypotenuse of the 45° triangle, in place of its leg along $AB$.
            - value: h + h * sqrt(2)
              text: $@{h} + @{h}\sqrt{2}$
              why: That uses $\sqrt2$ for the long leg of the 30° triangle, whose factor is $\sqrt3$.
            - value: 2 * h + 2 * h * sqrt(3)
              text: $@{2 * h} + @{2 * h}\sqrt{3}$
              why: That takes @{2 * h} as the short leg, but $AC$ is the hypotenuse of the 30° triangle.
        verify: near(answer / sind(105), 2 * h / sind(45))
        steps:
          - title: Add a segment that makes right triangles
            text: |
              Drop a perpendicular from $C$ to a point $D$ on $AB$. It splits the figure into a 30°-60°-90° triangle and a 45°-45°-90° triangle.
            figures:
              - alt: A dashed altitude CD splits triangle ABC into two right triangles.
                diagram: |
                  point A 0,0 left nodot
                  point B 3*sqrt(3)+3,0 right nodot
                  point C 3*sqrt(3),3 above nodot
                  point D 3*sqrt(3),0 below nodot
                  polygon A B C "" "" "@{2 * h}"
                  line C D dashed
                  rightangle A D C
                  angle B A C "30°"
                  angle C B A "45°"
          - title: Solve the triangle that has a known side
            text: |
              Side $CD$ faces the 30° angle, so it is half of the hypotenuse, or @{h}. The long leg is then $AD = @{h}\sqrt3$.
          - title: Cross to the other triangle and add
            text: |
              The legs of the 45° triangle are equal, so $DB = CD = @{h}$.
              $$AB = DB + AD = @{h} + @{h}\sqrt3$$
        takeaway: An altitude can split a triangle into two special right triangles that share a leg.
      - id: equilateral-in-a-circle
        title: An equilateral triangle in a circle
        skill: 3
        kind: chain
        variants:
          - {r: 8}
          - {r: 10}
          - {r: 6}
        prompt: |
          All three vertices of an equilateral triangle lie on a circle with center $O$ and radius @{r}. The area of the triangle is $k\sqrt{3}$. What is the value of $k$?
        figures:
          - alt: An equilateral triangle is inscribed in a circle with center O. A radius of @{r} joins O to one vertex.
            diagram: |
              circle 0,0 4
              polygon 4<90 4<210 4<330
              point O 0,0 above
              line O 4<330 "@{r}" dashed below-left
              height 180
        number:
          answer: 3 * r^2 / 4
          slips:
            - value: r^2 / 4
              why: That is for just one of the three triangles that meet at $O$, or for a triangle whose side is the radius.
            - value: 3 * r^2 / 2
              why: That multiplies the base by the height and leaves out the factor of one half.
        verify: near(answer * sqrt(3), 3 * r * r * sind(120) / 2)
        steps:
          - title: Make a right triangle from the radius
            text: |
              By symmetry, the radius cuts the 60° corner in half. With a perpendicular from $O$ to the base, it forms a 30°-60°-90° triangle with hypotenuse @{r}.
          - title: Find that triangle's legs
            text: |
              The short leg, from $O$ to the base, is @{r / 2}. The long leg is $@{r / 2}\sqrt3$, and it is half of the base.
          - title: Assemble the base and the height
            text: |
              The base is $@{r}\sqrt3$. The height runs from the top vertex through $O$, so it is $@{r} + @{r / 2} = @{1.5 * r}$.
              $$\tfrac12(@{r}\sqrt3)(@{1.5 * r}) = @{3 * r^2 / 4}\sqrt3$$
              So $k = @{3 * r^2 / 4}$.
        takeaway: In an inscribed figure, draw a radius to a vertex and look for a special right triangle.
  - id: circles
    title: Circles
    cards:
      - title: Arcs and sectors are fractions
        text: |
          A central angle takes the same fraction of the circumference $2\pi r$ and of the area $\pi r^2$ as it does of a full turn, which is 360° or $2\pi$ radians.

          A 60° angle is one sixth of a turn. In a circle of radius 12, its arc is $\frac{24\pi}{6} = 4\pi$ long, and its sector has area $\frac{144\pi}{6} = 24\pi$.

          In radians the arc length is simply $r\theta$. Here $12 \cdot \frac{\pi}{3} = 4\pi$.
      - title: Radii and tangents
        text: |
          Most circle problems open up when you draw a radius. Two radii and a chord form an **isosceles** triangle, so its base angles are equal.

          A **tangent** line is perpendicular to the radius at the point where it touches. In the figure, the angle at $P$ is 25°, so the angle at $O$ is 65°. Two tangents and their radii form a quadrilateral, whose angles add to 360°.
        figures:
          - alt: A line from P touches a circle with center O at T. The radius OT is perpendicular to PT, and the angle at P is 25 degrees.
            diagram: |
              circle 0,0 3
              point O 0,0 left
              point T 3<65 above
              point P 3/cos(65deg),0 right
              polygon O P T
              rightangle O T P
              angle T P O "25°"
              height 160
      - title: The equation of a circle
        text: |
          The circle with center $(h, k)$ and radius $r$ is
          $$(x - h)^2 + (y - k)^2 = r^2$$
          Any point of the circle, put into the left side, gives $r^2$. Averaging the coordinates of the ends of a diameter gives the center.

          If the equation is expanded, divide so that $x^2$ and $y^2$ have coefficient 1. Then complete both squares, adding the same amounts to the right side.

          For $x^2 + 2x + y^2 - 12y = 12$, add 1 and 36.
          $$(x + 1)^2 + (y - 6)^2 = 49$$
          The center is $(-1, 6)$ and the radius is 7.
    problems:
      - id: circle-from-diameter
        title: A circle from the ends of a diameter
        skill: 6
        variants:
          - {h: 2, k: -3, u: 4, w: 2}
          - {h: -1, k: 4, u: 3, w: 5}
          - {h: 3, k: 5, u: 6, w: 2}
        let:
          R: u^2 + w^2
        prompt: |
          In the $xy$-plane, the points $(@{h - u}, @{k - w})$ and $(@{h + u}, @{k + w})$ are the endpoints of a diameter of a circle. Which equation represents the circle?
        choice:
          show: '$@{factor(it[1])}^2 + @{factor(it[2], "y")}^2 = @{it[3]}$'
          right: {value: '[h, k, R]'}
          wrong:
            - value: '[h, k, 4 * R]'
              why: That puts the square of the diameter on the right, not the square of the radius.
            - value: '[-h, -k, R]'
              why: That adds the center's coordinates, which places the center at $(@{-h}, @{-k})$.
            - value: '[-h, -k, 4 * R]'
              why: That reverses the signs of the center and also uses the diameter as the radius.
        verify: on(x, y) = (x - answer[1])^2 + (y - answer[2])^2 == answer[3]; on(h - u, k - w) and on(h + u, k + w) and on(h - u, k + w)
        steps:
          - title: Find the center
            text: |
              It is the midpoint of any diameter, so average the coordinates.
              $$\frac{@{h - u} @{signed(h + u)}}{2} = @{h} \qquad \frac{@{k - w} @{signed(k + w)}}{2} = @{k}$$
          - title: Find the square of the radius
            text: |
              From the center to $(@{h + u}, @{k + w})$ is @{u} across and @{w} up.
              $$r^2 = @{u}^2 + @{w}^2 = @{R}$$
          - title: Write the equation
            text: |
              The center's coordinates are subtracted, and $r^2$ goes on the right.
              $$@{factor(h)}^2 + @{factor(k, "y")}^2 = @{R}$$
        takeaway: The center is the midpoint of a diameter, and the right side of the equation is the radius squared.
      - id: sector-from-arc
        title: A sector's area from its arc
        skill: 5
        kind: chain
        variants:
          - {p: 2, q: 3, r: 9}
          - {p: 3, q: 4, r: 8}
          - {p: 5, q: 6, r: 12}
        let:
          s: r * p / q
        prompt: |
          In a circle, a central angle of $@{pifrac(p, q)}$ radians cuts off an arc of length $@{s}\pi$. What is the area of the sector formed by this angle?
        choice:
          show: '$@{it}\pi$'
          right: {value: r * s / 2}
          wrong:
            - value: r * s
              why: That takes a full turn to be $\pi$ radians, which doubles the sector's share.
            - value: r^2
              why: That is the area of the whole circle.
            - value: 2 * r
              why: That is the circumference of the circle.
        verify: near(answer * pi, integrate(arc(t) = t * p * pi / q, 0, r))
        steps:
          - title: Get the radius from the arc
            text: |
              In radians, an arc's length is the radius times the angle.
              $$r = @{s}\pi \cdot \frac{@{q}}{@{p}\pi} = @{r}$$
          - title: Find the sector's share of the circle
            text: |
              A full turn is $2\pi$ radians.
              $$@{pifrac(p, q)} \cdot \frac{1}{2\pi} = @{frac(p, 2 * q)}$$
          - title: Take that share of the area
            text: |
              The whole circle has area $@{r^2}\pi$.
              $$@{frac(p, 2 * q)} \cdot @{r^2}\pi = @{r * s / 2}\pi$$
        takeaway: An angle, its arc and its sector are all the same fraction of the whole circle.
      - id: radius-from-expanded-form
        title: A radius from an expanded equation
        skill: 6
        kind: chain
        variants:
          - {a: 2, h: 3, k: 5, r: 7}
          - {a: 3, h: 4, k: 2, r: 6}
          - {a: 4, h: 2, k: 3, r: 5}
        let:
          C: r^2 - h^2 - k^2
        prompt: |
          $$@{a}x^2 + @{a}y^2 - @{2 * a * h}x + @{2 * a * k}y = @{a * C}$$
          The graph of the given equation in the $xy$-plane is a circle. What is the radius of the circle?
        number:
          answer: r
          slips:
            - value: r^2
              why: That is the right side of the standard form, which is the square of the radius.
            - value: sqrt(a * C + h^2 + k^2)
              why: That divides the left side by @{a} but not the right side.
        verify: X = h + answer * cos(1); Y = -k + answer * sin(1); near(a * X^2 + a * Y^2 - 2 * a * h * X + 2 * a * k * Y, a * (r^2 - h^2 - k^2))
        steps:
          - title: Make the squared terms plain
            text: |
              Divide both sides by @{a}, and group the terms by variable.
              $$x^2 - @{2 * h}x + y^2 + @{2 * k}y = @{C}$$
          - title: Complete both squares
            text: |
              Halving and squaring the coefficients $-@{2 * h}$ and @{2 * k} gives @{h^2} and @{k^2}. The right side gains them too, and $@{C} + @{h^2} + @{k^2} = @{r^2}$.
              $$(x - @{h})^2 + (y + @{k})^2 = @{r^2}$$
          - title: Read off the radius
            text: |
              The right side is $r^2$, so $r = \sqrt{@{r^2}} = @{r}$.
        takeaway: Divide out the common coefficient of x² and y² before completing the squares.
      - id: arc-from-base-angle
        title: A circumference from a chord's angle
        skill: 5
        kind: chain
        variants:
          - {b: 40, s: 15}
          - {b: 50, s: 14}
          - {b: 36, s: 12}
        let:
          t: 180 - 2 * b
        prompt: |
          Points $A$ and $B$ lie on a circle with center $O$. Angle $OAB$ measures $@{b}^\circ$, and minor arc $AB$ has length @{s}. What is the circumference of the circle?
        figures:
          - alt: Radii OA and OB and chord AB form a triangle in a circle with center O. The angle at A is @{b} degrees.
            diagram: |
              circle 0,0 4
              point O 0,0 above
              point A 4<@{180 + b} below-left
              point B 4<@{360 - b} below-right
              polygon O A B
              angle B A O "@{b}°"
              height 190
        choice:
          show: '@{it}'
          right: {value: 360 * s / t}
          wrong:
            - value: 360 * s / b
              why: That uses $@{b}^\circ$ as the central angle, but its vertex is on the circle.
            - value: 360 * s / t - s
              why: That is the length of the major arc only.
            - value: 180 * s / t
              why: That scales the arc up to 180°, which is half of the circle.
        verify: r = answer / (2 * pi); near(2 * r * sin(s / (2 * r)), 2 * r * cosd(b))
        steps:
          - title: Use the two radii
            text: |
              Sides $OA$ and $OB$ are equal, so the angle at $B$ is also $@{b}^\circ$.
          - title: Find the central angle
            text: |
              An arc's share of the circle is set by the angle at the center.
              $$180^\circ - 2(@{b}^\circ) = @{t}^\circ$$
          - title: Scale the arc up to a full turn
            text: |
              The length @{s} accounts for @{t} of the circle's 360 degrees.
              $$@{s} \times \frac{360}{@{t}} = @{360 * s / t}$$
        takeaway: Two radii make an isosceles triangle, which leads from a base angle to the central angle.
      - id: arc-between-tangents
        title: An arc between two tangents
        skill: 5
        kind: chain
        variants:
          - {t: 60, r: 9}
          - {t: 40, r: 18}
          - {t: 45, r: 12}
        let:
          c: 180 - t
        prompt: |
          Segments $PA$ and $PB$ are tangent at $A$ and $B$ to a circle with center $O$ and radius @{r}. Angle $APB$ measures $@{t}^\circ$. What is the length of **major** arc $AB$?
        figures:
          - alt: From an outside point P, two tangents touch a circle with center O at A and B. The angle at P is @{t} degrees.
            diagram: |
              circle 0,0 3
              point O 0,0 left
              point A 3<@{c / 2} above
              point B 3<@{360 - c / 2} below
              point P @{round(3 / sind(t / 2), 3)},0 right
              line A P B
              angle A P B "@{t}°"
              height 180
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: r * (180 + t) / 180}
          wrong:
            - value: r * c / 180
              why: That is the minor arc, the one nearer to $P$.
            - value: r * (360 - t) / 180
              why: That treats the $@{t}^\circ$ angle at $P$ as the central angle of the minor arc.
            - value: r^2 * (180 + t) / 360
              why: That takes the fraction of $\pi r^2$, which gives the area of the sector.
        verify: d = r / sind(t / 2); near(answer * pi, r * (2 * pi - 2 * acos(r / d)))
        steps:
          - title: Draw the radii to the points of tangency
            text: |
              Each radius meets its tangent at 90°. The angles of quadrilateral $OAPB$ add to 360°, so the angle at $O$, in degrees, is
              $$360 - 90 - 90 - @{t} = @{c}$$
          - title: Go the long way around
            text: |
              That angle belongs to the minor arc. The major arc takes the other $360 - @{c} = @{360 - c}$ degrees.
          - title: Take that fraction of the circumference
            text: |
              The circumference is $2\pi(@{r}) = @{2 * r}\pi$.
              $$\frac{@{360 - c}}{360} \cdot @{2 * r}\pi = @{pifrac(r * (180 + t), 180)}$$
        takeaway: The angle between two tangents and the central angle between their radii add to 180°.
      - id: area-from-chord
        title: A circle that cuts an axis
        skill: 6
        kind: chain
        variants:
          - {h: 5, k: 2, L: 6}
          - {h: 4, k: 6, L: 14}
          - {h: 7, k: 3, L: 8}
        let:
          u: L / 2
          R: u^2 + k^2
        prompt: |
          $$x^2 + y^2 - @{2 * h}x - @{2 * k}y = c$$
          In the given equation, $c$ is a constant. Its graph in the $xy$-plane is a circle that crosses the $x$-axis at two points @{L} units apart. What is the area of the circle?
        choice:
          show: '$@{it}\pi$'
          right: {value: R}
          wrong:
            - value: u^2
              why: That treats the segment on the axis as a diameter, but the center is not on the $x$-axis.
            - value: u^2 + h^2
              why: That uses @{h} as the center's distance from the $x$-axis. That distance is its $y$-coordinate.
            - value: L^2 + k^2
              why: That uses the whole segment as a leg. The perpendicular from the center cuts it in half.
        verify: c = answer - h^2 - k^2; near(4 * h^2 + 4 * c, L^2)
        steps:
          - title: Locate the center
            text: |
              Completing the squares shows that the center is $(@{h}, @{k})$, whatever $c$ is.
              $$(x - @{h})^2 + (y - @{k})^2 = c + @{h^2 + k^2}$$
          - title: Place the two crossing points
            text: |
              The circle is symmetric about the line $x = @{h}$, so they lie @{u} units on either side of $(@{h}, 0)$. One is $(@{h + u}, 0)$.
          - title: Measure from the center to one of them
            text: |
              That point is @{u} across and @{k} down from the center.
              $$r^2 = @{u}^2 + @{k}^2 = @{R}$$
              The area is $\pi r^2 = @{R}\pi$.
        takeaway: A radius, half of a chord, and the chord's distance from the center form a right triangle.
