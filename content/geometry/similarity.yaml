skills:
  - Find images and lengths under a dilation
  - Find a missing side of similar polygons
  - Choose the criterion that makes two triangles similar
  - Measure heights with shadows and mirrors
  - Use a line parallel to one side of a triangle
  - Divide a side with the angle bisector theorem
lessons:
  - id: dilations-and-scale
    title: Dilations and Scale Factors
    cards:
      - title: A dilation scales from a center
        text: |
          A **dilation** with scale factor $k$ moves each point along a ray from the center, to $k$ times its distance. Every length is multiplied by $k$, while angles and slopes stay the same.

          With the center at the origin, $(x, y)$ goes to $(kx, ky)$. Here $k = 2$, so $(3, 1)$ goes to $(6, 2)$. With any other center, scale the **move** from the center to the point, and then add it to the center.
        figures:
          - alt: Rays from the origin pass through the vertices of a small triangle and of its image, which is twice as large.
            plot: |
              x 0..8 "x" step=1
              y 0..5 "y" step=1
              axes equal
              line 6,2 0,0 2,4 dashed gray
              line 0,0 2,2 dashed gray
              polygon 1,1 3,1 1,2 fill blue
              polygon 2,2 6,2 2,4 fill orange
      - title: Similar figures share a scale factor
        text: |
          Polygons are **similar** when their corresponding angles are equal and their corresponding sides have one ratio. In $ABCD \sim WXYZ$, the order of the letters pairs $AB$ with $WX$, $BC$ with $XY$, and so on.

          If $AB = 4$ and $WX = 10$, the scale factor is $10 \div 4 = 2.5$. A side $BC = 6$ then gives $XY = 15$. Perimeters have the same ratio. Always **multiply** to scale, since adding the same amount to every side usually changes the shape.
    problems:
      - id: measures-after-a-dilation
        title: What a dilation changes
        skill: 1
        variants:
          - {k: 3, s: 8, g: 25}
          - {k: 2, s: 7, g: 40}
          - {k: 4, s: 5, g: 35}
        prompt: |
          In $\triangle ABC$, $AB = @{s}$ and $m\angle A = @{g}^\circ$. The triangle is dilated by a scale factor of @{k}. What are $A'B'$ and $m\angle A'$ in the image?
        choice:
          show: '@{it[1]} and @{it[2]}°'
          right: {value: '[k * s, g]'}
          wrong:
            - value: '[k * s, k * g]'
              why: That scales the angle as well. If every angle grew, the three could no longer total 180°.
            - value: '[s + k, g]'
              why: That adds the scale factor to the length instead of multiplying by it.
            - value: '[k^2 * s, g]'
              why: That squares the scale factor, which is right for an area but not for a length.
        verify: 'A = k * (2 + i); B = k * (2 + i + s); C = k * (2 + i + polar(3, g)); near(answer[1], abs(B - A)) and near(answer[2], arg((C - A) / (B - A)) * 180 / pi)'
        steps:
          - title: Scale the length
            text: |
              Wherever the center is, each side of the image is @{k} times as long as the original.
              $$A'B' = @{k} \times @{s} = @{k * s}$$
          - title: Consider the directions of the sides
            text: |
              Each side keeps its direction, so the opening between two sides cannot change. Angle $A'$ is still @{g}°.
        takeaway: A dilation multiplies lengths and leaves angles alone.
      - id: side-of-a-turned-copy
        title: A side of a similar triangle
        skill: 2
        variants:
          - {a: 8, b: 6, c: 5, p: 12}
          - {a: 9, b: 6, c: 7, p: 15}
          - {a: 12, b: 8, c: 10, p: 21}
        let:
          k: p / a
          A: acosd((a^2 + c^2 - b^2) / (2 * a * c))
        prompt: |
          In the figure, $\triangle ABC \sim \triangle PQR$. What is $QR$?
        figures:
          - alt: Triangle ABC has AB = @{a}, BC = @{b} and CA = @{c}. The larger triangle PQR faces the other way and has PQ = @{p}.
            diagram: |
              point A 0,0 nodot below
              point B @{a},0 nodot below
              point C @{c}<@{A} nodot
              point Q @{1.35 * a},0 nodot below
              point P Q+@{p},0 nodot below
              point R P+@{k * c}<@{180 - A} nodot
              polygon A B C "@{a}" "@{b}" "@{c}" fill
              polygon P Q R "@{p}" "" "" fill
              height 160
        number:
          answer: round(k * b, 6)
          slips:
            - value: b + p - a
              why: That adds @{p - a} to the side. Similar figures are related by multiplying.
            - value: k * c
              why: That pairs $QR$ with $AC$ because both are on the left. The order of the letters pairs it with $BC$.
            - value: b / k
              why: That uses the scale factor upside down, which shrinks the side instead of enlarging it.
        verify: 'C = (a^2 + c^2 - b^2) / (2 * a * c); r = c * p / a; near(answer^2, p^2 + r^2 - 2 * p * r * C)'
        steps:
          - title: Pair the sides by their letters
            text: |
              The statement matches $A$ with $P$, $B$ with $Q$, and $C$ with $R$. So $PQ$ goes with $AB$, and $QR$ goes with $BC$.
          - title: Find the scale factor from the known pair
            text: |
              Divide the new length by the original.
              $$\frac{PQ}{AB} = \frac{@{p}}{@{a}} = @{frac(p, a)}$$
          - title: Scale the matching side
            text: |
              The same factor applies to $BC$.
              $$QR = @{frac(p, a)} \times @{b} = @{k * b}$$
        takeaway: Read corresponding sides from the similarity statement, not from their places in the picture.
      - id: longest-side-from-perimeter
        title: A side from a perimeter
        skill: 2
        kind: chain
        variants:
          - {a: 4, b: 5, c: 7, d: 8, P: 60}
          - {a: 3, b: 6, c: 9, d: 12, P: 40}
          - {a: 6, b: 8, c: 8, d: 10, P: 48}
        let:
          S: a + b + c + d
        prompt: |
          A quadrilateral has sides of @{a}, @{b}, @{c} and @{d} cm. A similar quadrilateral has a perimeter of @{P} cm. How long is its longest side?
        number:
          answer: d * P / S
          unit: cm
          slips:
            - value: d + (P - S) / 4
              why: That shares the extra perimeter equally among the sides. Longer sides gain more when a figure is scaled.
            - value: d * S / P
              why: That divides by the scale factor, although the second figure is the larger one.
        verify: near(sum([a, b, c, d] * answer / d), P)
        steps:
          - title: Find a measure that you know for both figures
            text: |
              Only the second figure's perimeter is given, so find the first one's.
              $$@{a} + @{b} + @{c} + @{d} = @{S}\ \text{cm}$$
          - title: Get the scale factor
            text: |
              Multiplying every side by $k$ multiplies their sum by $k$.
              $$k = \frac{@{P}}{@{S}} = @{frac(P, S)}$$
          - title: Scale the longest side
            text: |
              The longest side of one figure corresponds to the longest side of the other.
              $$@{frac(P, S)} \times @{d} = @{d * P / S}\ \text{cm}$$
        takeaway: The perimeters of similar figures have the same ratio as their sides.
      - id: dilation-off-the-origin
        title: A dilation centered away from the origin
        skill: 1
        kind: chain
        variants:
          - {a: 2, b: 1, p: 5, q: 3, k: 3}
          - {a: -1, b: 4, p: 3, q: 1, k: 2}
          - {a: 3, b: -2, p: 1, q: 1, k: 4}
        let:
          u: p - a
          v: q - b
        prompt: |
          A dilation has center $C(@{a}, @{b})$ and scale factor @{k}. What is the image of $P(@{p}, @{q})$?
        choice:
          show: '$(@{it[1]}, @{it[2]})$'
          right: {value: '[a + k * u, b + k * v]'}
          wrong:
            - value: '[k * p, k * q]'
              why: Multiplying the coordinates works only when the center is the origin.
            - value: '[k * u, k * v]'
              why: That is the scaled move from the center, which must still be added to $C$.
            - value: '[p + k * u, q + k * v]'
              why: That starts the scaled move at $P$ instead of at $C$, which makes the scale factor @{k + 1}.
        verify: near((answer + (k - 1) * [a, b]) / k, [p, q])
        steps:
          - title: Describe the point as seen from the center
            text: |
              From $C$ to $P$, $x$ changes by $@{p} - @{par(a)} = @{u}$ and $y$ changes by $@{q} - @{par(b)} = @{v}$.
          - title: Scale that move
            text: |
              The image is @{k} times as far from $C$ in the same direction, so the changes become $@{k * u}$ and $@{k * v}$.
          - title: Make the scaled move from the center
            text: |
              The center itself stays where it is.
              $$\begin{aligned} x &= @{a} @{signed(k * u)} = @{a + k * u} \\ y &= @{b} @{signed(k * v)} = @{b + k * v} \end{aligned}$$
        takeaway: For any center of dilation, subtract the center, scale, and add the center back.
      - id: strip-similar-to-the-whole
        title: A piece shaped like the whole sheet
        skill: 2
        kind: chain
        variants:
          - {w: 6, r: 5}
          - {w: 12, r: 10}
          - {w: 10, r: 15}
        let:
          X: (sqrt(r^2 + 4 * w^2) - r) / 2
        prompt: |
          A rectangular card is @{w} cm tall. A strip of width $x$ is cut from one end, leaving a piece @{r} cm wide. The **strip** is similar to the whole original card. What is $x$?
        figures:
          - alt: A rectangle @{w} cm tall is divided into a piece @{r} cm wide and a shaded strip of width x.
            diagram: |
              rect 0,0 @{r},@{w} "@{r} cm" "" "" "@{w} cm"
              rect @{r},0 @{r + X},@{w} "x" "" "" "" fill
              height 140
        number:
          answer: X
          unit: cm
          slips:
            - value: w^2 / r
              why: That makes the strip similar to the leftover piece. The whole card is $x + @{r}$ wide.
            - value: X + r
              why: That is the width of the whole card, not of the strip.
        verify: near(atan2(answer, w), atan2(w, answer + r))
        steps:
          - title: Decide which sides correspond
            text: |
              The strip and the card have the same height but different widths, so the strip must be a turned copy. Its width $x$ matches the card's height, and its height matches the card's width.
          - title: Write the proportion
            text: |
              Compare short side to long side in each rectangle.
              $$\frac{x}{@{w}} = \frac{@{w}}{x + @{r}}$$
          - title: Cross-multiply and factor
            text: |
              This gives $x^2 + @{r}x - @{w^2} = 0$, or
              $$(x - @{X})(x + @{X + r}) = 0$$
          - title: Choose the root and check the shapes
            text: |
              A width is positive, so $x = @{X}$ cm. The strip is @{X} by @{w} and the card is @{w} by @{X + r}, and both ratios reduce to $@{frac(X, w)}$.
        takeaway: In similar rectangles, match short side to short side and long side to long side, however they are turned.
  - id: similar-triangles
    title: Similar Triangles at Work
    cards:
      - title: Three tests for similar triangles
        text: |
          Any one of these proves two triangles similar.

          - **AA**: two pairs of equal angles
          - **SSS**: all three pairs of sides in one ratio
          - **SAS**: two pairs of sides in one ratio, with equal angles between them

          Sort the sides by size before comparing. Sides of 2, 4, 5 and 15, 6, 12 are similar, because 6, 12 and 15 are three times 2, 4 and 5. For AA, remember that two angles of a triangle reveal its third.
      - title: Measuring what you cannot reach
        text: |
          The sun's rays are parallel, so upright objects and their shadows on level ground form similar right triangles. If a 2 m post casts a 3 m shadow, a tree with a 9 m shadow has
          $$\frac{h}{9} = \frac{2}{3}$$
          and is 6 m tall. A mirror on the ground works too, because light leaves it at the same angle as it arrives. A nearby lamp's rays are not parallel, so trace one ray from the lamp to the shadow's tip.
        figures:
          - alt: A 2 m post with a 3 m shadow and a tree of height h with a 9 m shadow form two similar right triangles.
            diagram: |
              line 0,0 0,6 "h" green thick left
              line 0,0 9,0 "9 m" below
              line 0,6 9,0 dashed orange
              line 12,0 12,2 "2 m" blue thick left
              line 12,0 15,0 "3 m" below
              line 12,2 15,0 dashed orange
              height 130
    problems:
      - id: flagpole-shadow
        title: A flagpole's height from its shadow
        skill: 4
        variants:
          - {h: 1.5, s: 2, S: 16}
          - {h: 1.8, s: 1.2, S: 7}
          - {h: 1.6, s: 2.4, S: 21}
        prompt: |
          On level ground in sunlight, a student @{h} m tall casts a shadow @{s} m long. At the same moment, a vertical flagpole casts a shadow @{S} m long. How tall is the flagpole?
        number:
          answer: round(h * S / s, 6)
          unit: m
          slips:
            - value: s * S / h
              why: That sets height over shadow equal to shadow over height. Both ratios must be in the same order.
            - value: S + h - s
              why: That keeps the same difference between height and shadow. It is the ratio that stays the same.
        verify: near(atan2(answer, S), atan2(h, s))
        steps:
          - title: Explain why the two triangles have the same shape
            text: |
              Both have a right angle at the ground, and the sun's rays meet the ground at the same angle in each. They are similar by AA.
          - title: Compare height with shadow in both
            text: |
              Call the flagpole's height $H$.
              $$\frac{H}{@{S}} = \frac{@{h}}{@{s}}$$
          - title: Solve for the height
            text: |
              Multiply both sides by the flagpole's shadow.
              $$H = \frac{@{h} \times @{S}}{@{s}} = @{h * S / s}\ \text{m}$$
        takeaway: In sunlight at one moment, every upright object has the same ratio of height to shadow.
      - id: evidence-for-similarity
        title: Four pairs of triangles
        skill: 3
        prompt: |
          Each item gives measurements of two triangles, separated by "versus." Match it to the test that applies directly, or to "Not similar."
        match:
          - left: Angles 50°, 60° versus 60°, 70°
            right: Similar by AA
            why: The first triangle's third angle is 70°, so two pairs of angles match.
          - left: Sides 4, 6, 8 versus 12, 6, 9
            right: Similar by SSS
            why: Sorted by size, each side of the second is 1.5 times a side of the first.
          - left: Sides 3, 5 versus 6, 10, each pair enclosing 40°
            right: Similar by SAS
            why: Both sides are doubled, and the angle between them is the same.
          - left: Sides 3, 4, 6 versus 5, 6, 8
            right: Not similar
            why: Each side has 2 added, which gives three different ratios.
        steps:
          - title: Complete the lists of angles
            text: |
              Since $180 - 50 - 60 = 70$, the triangle with 50° and 60° also has a 70° angle. It shares two angles with its partner.
          - title: Sort the full lists of sides and divide
            text: |
              One pair has a single ratio.
              $$\frac64 = \frac96 = \frac{12}{8}$$
              The other gives $\tfrac53$, $\tfrac64$ and $\tfrac86$, which all differ.
          - title: Check the pair with two sides and an angle
            text: |
              Both ratios are 2, and the equal angles lie between those sides. That is SAS.
        takeaway: Find third angles and sort the sides before deciding that two triangles are not similar.
      - id: mirror-on-the-ground
        title: A wall's height from a mirror
        skill: 4
        kind: chain
        variants:
          - {h: 1.6, a: 2, D: 9.5}
          - {h: 1.5, a: 2.5, D: 11}
          - {h: 1.7, a: 2, D: 10}
        let:
          b: D - a
          H: round(h * b / a, 6)
        prompt: |
          Maya stands @{D} m from a vertical wall on level ground. A small mirror lies flat between them, @{a} m from her feet. Her eyes are @{h} m above the ground, and she sees the top of the wall in the mirror. How tall is the wall?
        figures:
          - alt: A ray runs from the top of a wall down to a mirror on the ground and up to Maya's eyes. She is @{a} m from the mirror and @{D} m from the wall.
            diagram: |
              line 0,0 @{a},0 "@{a} m" below
              line @{a},0 @{D},0
              line 0,0 0,@{h} "@{h} m" blue thick left
              line @{D},0 @{D},@{H} "wall" thick right
              line 0,@{h} @{a},0 @{D},@{H} dashed orange
              point @{a},0
              dim 0,0 @{D},0 "@{D} m" below offset=32
              height 200
        number:
          answer: H
          unit: m
          slips:
            - value: h * D / a
              why: That uses her whole distance from the wall, but the wall's triangle begins at the mirror.
            - value: a * b / h
              why: That matches her eye height with the wall's ground distance. Heights correspond to heights.
        verify: 'near(argmin(f(s) = hypot(s, h) + hypot(D - s, answer), 0, D), a, 0.001)'
        steps:
          - title: Find two triangles with equal angles
            text: |
              Maya and the wall are both upright, and the light makes equal angles with the ground at the mirror. The triangles on either side of the mirror are similar by AA.
          - title: Find the base of the wall's triangle
            text: |
              It runs from the mirror to the wall, a distance of $@{D} - @{a} = @{b}$ m.
          - title: Scale her eye height
            text: |
              The heights have the same ratio as the bases.
              $$@{h} \times \frac{@{b}}{@{a}} = @{H}\ \text{m}$$
        takeaway: In the mirror method, measure both ground distances from the mirror.
      - id: flipped-inner-triangle
        title: A small triangle inside a large one
        skill: 3
        kind: chain
        prompt: |
          Point $D$ is on $AB$ and $E$ is on $AC$, with $AD = 4$, $DB = 8$, $AE = 6$ and $EC = 2$. Which statement is correct?
        figures:
          - alt: In triangle ABC, D splits AB into 4 and 8, and E splits AC into 6 and 2, measured from A. Segment DE is drawn.
            diagram: |
              point A 0,0 nodot
              point B 12,0 nodot
              point C 8<52 nodot
              point D 4,0 below
              point E 6<52 right
              line A D "4" below
              line D B "8" below
              line A E "6" above-left
              line E C "2" above-left
              line B C
              line D E blue
              height 190
        choice:
          right: $\triangle ADE \sim \triangle ACB$ by SAS
          wrong:
            - text: $\triangle ADE \sim \triangle ABC$ by SAS
              why: That pairs $AD$ with $AB$ and $AE$ with $AC$, but $4/12$ and $6/8$ are different ratios.
            - text: $\triangle ADE \sim \triangle ABC$ by AA
              why: That needs $\angle ADE$ to equal $\angle B$, which would be true only if $DE$ were parallel to $BC$.
            - text: The two triangles are not similar in any order
              why: The ratios fail for sides along the same ray, but they match when short is paired with short and long with long.
        steps:
          - title: Find the full sides of the large triangle
            text: |
              They are $AB = 4 + 8 = 12$ and $AC = 6 + 2 = 8$. The two triangles share the angle at $A$.
          - title: Pair the sides around that angle by size
            text: |
              The shorter sides are $AD$ and $AC$, and the longer ones are $AE$ and $AB$.
              $$\frac{4}{8} = \frac{6}{12}$$
          - title: Write the vertices in matching order
            text: |
              Two ratios and the angle between agree, which is SAS. Since $D$ goes with $C$ and $E$ goes with $B$, the statement is $\triangle ADE \sim \triangle ACB$.
        takeaway: Triangles that share an angle can be similar with one flipped over, so try both pairings of the sides.
      - id: shadow-from-a-streetlight
        title: A shadow cast by a streetlight
        skill: 4
        kind: chain
        variants:
          - {H: 6, h: 1.5, d: 9}
          - {H: 5.4, h: 1.8, d: 8}
          - {H: 4.8, h: 1.6, d: 5}
        let:
          s: round(h * d / (H - h), 6)
        prompt: |
          A lamp is on top of a vertical pole, @{H} m above level ground. A person @{h} m tall stands @{d} m from the foot of the pole. How long is the person's shadow?
        figures:
          - alt: A ray from a lamp @{H} m high passes over the head of a person @{d} m from the pole and meets the ground a distance s beyond the person.
            diagram: |
              line 0,0 0,@{H} "@{H} m" thick left
              line @{d},0 @{d},@{h} "@{h} m" blue thick left
              line 0,0 @{d},0 "@{d} m" below
              line @{d},0 @{d + s},0 "s" thick gray below
              line 0,@{H} @{d + s},0 dashed orange
              point 0,@{H} orange
              height 170
        number:
          answer: s
          unit: m
          slips:
            - value: h * d / H
              why: That ends the large triangle at the person. Its base runs all the way to the tip of the shadow.
            - value: d + s
              why: That is the distance from the pole to the shadow's tip. The shadow starts at the person's feet.
        verify: near(d + answer, root(f(z) = H + (h - H) / d * z, 0, 100))
        steps:
          - title: Find two triangles that share the shadow's tip
            text: |
              One has the person as its upright side and base $s$. The other has the pole and base $s + @{d}$. They share an angle and each has a right angle, so they are similar.
          - title: Equate base over height in each
            text: |
              The unknown appears on both sides.
              $$\frac{s}{@{h}} = \frac{s + @{d}}{@{H}}$$
          - title: Cross-multiply and collect the unknown
            text: |
              The @{h} multiplies both terms of the long base.
              $$\begin{aligned} @{H}s &= @{h}s + @{h * d} \\ @{H - h}s &= @{h * d} \\ s &= @{s}\ \text{m} \end{aligned}$$
        takeaway: When one similar triangle sits inside another, the large one's side includes the small one's.
  - id: proportions-in-triangles
    title: Proportions Inside a Triangle
    cards:
      - title: A parallel line splits sides alike
        text: |
          If $DE \parallel BC$, the two sides that it crosses are cut in the same ratio.
          $$\frac{AD}{DB} = \frac{AE}{EC}$$
          The parallel segments themselves follow a different ratio. They are sides of the similar triangles $ADE$ and $ABC$, so compare with the **whole** side.
          $$\frac{DE}{BC} = \frac{AD}{AB}$$
          With $AD = 2$ and $DB = 3$, $AE$ is $\tfrac23$ of $EC$, but $DE$ is $\tfrac25$ of $BC$.
        figures:
          - alt: In triangle ABC, DE is parallel to BC. It cuts AB into AD = 2 and DB = 3.
            diagram: |
              point A 3,4 nodot
              point B 0,0 nodot
              point C 8,0 nodot
              point D 1.8,2.4 left
              point E 5,2.4 right
              line A D "2" above-left
              line D B "3" above-left
              line A C
              line B C midarrow
              line D E midarrow blue
              height 140
      - title: An angle bisector splits the opposite side
        text: |
          Suppose the bisector of $\angle A$ meets $BC$ at $D$. It usually misses the midpoint. Instead, the two pieces have the same ratio as the sides next to them.
          $$\frac{BD}{DC} = \frac{AB}{AC}$$
          If $AB = 4$ and $AC = 8$, the pieces are in the ratio 1 to 2. A side $BC = 9$ then has 3 equal shares of length 3, so $BD = 3$ and $DC = 6$.
    problems:
      - id: piece-beyond-a-parallel
        title: A piece cut by a parallel line
        skill: 5
        variants:
          - {a: 6, b: 4, c: 9}
          - {a: 8, b: 6, c: 12}
          - {a: 9, b: 6, c: 12}
        let:
          X: b * c / a
        prompt: |
          In $\triangle ABC$, $DE \parallel BC$. If $AD = @{a}$, $DB = @{b}$ and $AE = @{c}$, what is $AC$?
        figures:
          - alt: D is on AB and E is on AC, with DE parallel to BC. AD is @{a}, DB is @{b} and AE is @{c}.
            diagram: |
              point A 0,0 nodot
              point D @{a}<58 above-left
              point B @{a + b}<58 nodot
              point E @{c},0 below
              point C @{c + X},0 nodot
              line A D "@{a}" above-left
              line D B "@{b}" above-left
              line A E "@{c}" below
              line E C
              line B C midarrow
              line D E midarrow blue
              height 170
        number:
          answer: c + X
          slips:
            - value: X
              why: That is $EC$. The side $AC$ includes $AE$ as well.
            - value: c + b
              why: That makes $EC$ equal to $DB$. The pieces are proportional, not equal.
            - value: c + a * c / b
              why: That turns one ratio upside down. Since $DB$ is shorter than $AD$, $EC$ must be shorter than $AE$.
        verify: near(arg(polar(a, 50) - c), arg(polar(a + b, 50) - answer))
        steps:
          - title: Compare the pieces on the two sides
            text: |
              The parallel line cuts both sides in the same ratio.
              $$\frac{EC}{@{c}} = \frac{@{b}}{@{a}}$$
          - title: Find the unknown piece
            text: |
              Multiply both sides by @{c}.
              $$EC = \frac{@{b} \times @{c}}{@{a}} = @{X}$$
          - title: Assemble the full side
            text: |
              By segment addition, $AC = @{c} + @{X} = @{c + X}$.
        takeaway: A line parallel to one side of a triangle cuts the other two sides proportionally.
      - id: share-a-side-by-a-bisector
        title: Where a bisector meets the far side
        skill: 6
        variants:
          - {c: 8, b: 12, a: 15}
          - {c: 10, b: 14, a: 18}
          - {c: 12, b: 20, a: 24}
        let:
          X: a * c / (b + c)
        prompt: |
          In $\triangle ABC$, $AB = @{c}$, $AC = @{b}$ and $BC = @{a}$. The bisector of $\angle A$ meets $BC$ at $D$. What is $BD$?
        figures:
          - alt: Triangle ABC has AB = @{c}, AC = @{b} and BC = @{a}. The bisector from A meets BC at D.
            diagram: |
              point B 0,0 nodot left
              point C @{a},0 nodot right
              point A @{c}<@{acosd((a^2 + c^2 - b^2) / (2 * a * c))} nodot
              point D @{X},0 above-right
              polygon A B C "@{c}" "" "@{b}"
              line A D blue
              dim B C "@{a}" below
              height 170
        choice:
          show: '@{round(it, 1)}'
          right: {value: X}
          wrong:
            - value: a / 2
              why: That makes $D$ the midpoint, which happens only when $AB = AC$.
            - value: a - X
              why: That is $DC$. The shorter piece lies next to the shorter side.
            - value: a * c / b
              why: That compares $BD$ with all of $BC$. The ratio of the sides is the ratio of $BD$ to $DC$.
        verify: 'A = polar(c, acosd((a^2 + c^2 - b^2) / (2 * a * c))); near(arg((answer - A) / (0 - A)), arg((a - A) / (answer - A)))'
        steps:
          - title: Write both pieces with one unknown
            text: |
              If $BD = x$, the rest of the side is $DC = @{a} - x$.
          - title: Match each piece with the side next to it
            text: |
              $BD$ touches $AB$, and $DC$ touches $AC$.
              $$\frac{x}{@{a} - x} = \frac{@{c}}{@{b}}$$
          - title: Clear the fractions and solve
            text: |
              Cross-multiply, and then add $@{c}x$ to both sides.
              $$\begin{aligned} @{b}x &= @{a * c} - @{c}x \\ @{b + c}x &= @{a * c} \\ x &= @{X} \end{aligned}$$
        takeaway: An angle bisector shares the opposite side in the ratio of the other two sides.
      - id: prove-a-midsegment-parallel
        title: Proving that a segment is parallel
        skill: 5
        kind: chain
        prompt: |
          In $\triangle ABC$, $M$ is the midpoint of $AB$ and $N$ is the midpoint of $AC$. Order this proof that $MN$ is parallel to $BC$.
        figures:
          - alt: Segment MN joins the midpoints of sides AB and AC of triangle ABC.
            diagram: |
              point A 5,4 nodot
              point B 0,0 nodot
              point C 8,0 nodot
              point M (A+B)/2 above-left
              point N (A+C)/2 right
              line A M ticks=1
              line M B ticks=1
              line A N ticks=2
              line N C ticks=2
              line B C
              line M N blue
              height 140
        order:
          - text: $AM/AB = AN/AC$
            why: Both ratios are one half, straight from the given midpoints.
          - text: $\triangle AMN \sim \triangle ABC$
            why: SAS similarity needs the equal ratios, together with the shared angle at $A$.
          - text: $\angle AMN \cong \angle ABC$
            why: These angles are known to be equal only because the triangles are similar.
          - text: $MN \parallel BC$
            why: Equal corresponding angles are what prove the lines parallel.
        steps:
          - title: Turn the midpoints into ratios
            text: |
              $AM$ is half of $AB$, and $AN$ is half of $AC$. Nothing is known yet about the angles at $M$ or $N$.
          - title: Get angles from similar triangles
            text: |
              The two pairs of sides enclose the same angle $A$, so the triangles are similar by SAS. Therefore $\angle AMN \cong \angle ABC$.
          - title: Read those angles along a transversal
            text: |
              They are corresponding angles where $AB$ crosses $MN$ and $BC$, so those two lines are parallel.
        takeaway: Proportional sides give similar triangles, whose equal angles can then prove lines parallel.
      - id: apex-from-two-parallels
        title: A distance from two parallel segments
        skill: 5
        kind: chain
        variants:
          - {p: 6, q: 10, b: 6}
          - {p: 8, q: 12, b: 5}
          - {p: 9, q: 15, b: 8}
        let:
          X: p * b / (q - p)
        prompt: |
          In $\triangle ABC$, $DE \parallel BC$, with $DE = @{p}$, $BC = @{q}$ and $DB = @{b}$. What is $AD$?
        figures:
          - alt: D is on AB and E is on AC. The parallel segments DE and BC are @{p} and @{q}, and DB is @{b}.
            diagram: |
              point B 0,0 nodot
              point C @{q},0 nodot
              point D @{b}<55 above-left
              point A @{b + X}<55 nodot
              point E D+@{p},0 right
              line B D "@{b}" above-left
              line D A C
              line B C "@{q}" below
              line D E "@{p}" blue below
              height 200
        number:
          answer: X
          slips:
            - value: p * b / q
              why: That sets $AD/DB$ equal to $DE/BC$. The parallel segments compare $AD$ with the whole side $AB$.
            - value: X + b
              why: That is the whole side $AB$, which includes $DB$.
        verify: near(answer + b, root(f(s) = q - (q - p) * s / b, 0, 100))
        steps:
          - title: Identify the triangles that own the parallel segments
            text: |
              Corresponding angles make $\triangle ADE \sim \triangle ABC$ by AA. If $AD = x$, its matching side is $AB = x + @{b}$.
          - title: Compare small with large
            text: |
              Both ratios are the scale factor.
              $$\frac{x}{x + @{b}} = \frac{@{p}}{@{q}}$$
          - title: Solve the proportion
            text: |
              Cross-multiply and subtract $@{p}x$.
              $$\begin{aligned} @{q}x &= @{p}x + @{p * b} \\ @{q - p}x &= @{p * b} \\ x &= @{X} \end{aligned}$$
        takeaway: Any proportion that involves the parallel segments must use whole sides of the two triangles.
      - id: bisector-then-parallel
        title: A bisector and a parallel together
        skill: 6
        kind: chain
        variants:
          - {c: 10, b: 15}
          - {c: 12, b: 24}
          - {c: 21, b: 28}
        let:
          X: b * c / (b + c)
        prompt: |
          In $\triangle ABC$, $AB = @{c}$ and $AC = @{b}$. The bisector of $\angle A$ meets $BC$ at $D$. Point $E$ is on $AC$, with $DE \parallel BA$. What is $DE$?
        figures:
          - alt: AD bisects angle A of triangle ABC. From D on BC, a segment parallel to BA meets AC at E. AB is @{c} and AC is @{b}.
            diagram: |
              point A 0,0 nodot left
              point C @{b},0 nodot right
              point B @{c}<64 nodot
              point E @{X},0 below
              point D E+@{X}<64 above-right
              polygon A B C "@{c}" "" ""
              line A D orange
              line D E blue
              dim A C "@{b}" below offset=30
              height 200
        number:
          answer: X
          slips:
            - value: c / 2
              why: That treats $D$ as the midpoint of $BC$, but the sides around the bisected angle are unequal.
            - value: c^2 / (b + c)
              why: That scales by $BD/BC$. The small triangle has its vertex at $C$, so its side is $CD$.
        verify: 'u = polar(1, 64); B = c * u; t = root(f(s) = arg(b + s * (B - b)) - 32 * pi / 180, 0, 1); near(answer, im(b + t * (B - b)) / im(u))'
        steps:
          - title: Find how the bisector divides the third side
            text: |
              $CD$ and $DB$ are in the ratio of $AC$ to $AB$, which is @{b} to @{c}. As a share of the whole side,
              $$\frac{CD}{CB} = \frac{@{b}}{@{b} + @{c}} = @{frac(b, b + c)}$$
          - title: Use the parallel segment
            text: |
              Since $DE \parallel BA$, $\triangle CDE \sim \triangle CBA$. The share that we just found is their scale factor.
          - title: Scale the side that matches
            text: |
              $DE$ corresponds to $BA$.
              $$DE = @{frac(b, b + c)} \times @{c} = @{X}$$
        takeaway: A ratio of two pieces becomes a scale factor once you rewrite it as a part of the whole.
