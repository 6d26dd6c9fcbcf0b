skills:
  - Add and subtract the parts of a segment
  - Find midpoints and distances from coordinates
  - Use complementary, supplementary and vertical angles
  - Work with the equal halves made by an angle bisector
  - Find the angles where a transversal meets parallel lines
  - Use angle measures to test whether lines are parallel
lessons:
  - id: measuring-segments
    title: Measuring Segments
    cards:
      - title: Parts add up to the whole
        text: |
          We write $AB$ for the length of the segment from $A$ to $B$. If $B$ lies on the segment between $A$ and $C$, then
          $$AB + BC = AC$$
          This is **segment addition**. It turns a picture into an equation. Here $x + (x + 4) = 10$, so $2x = 6$ and $x = 3$. The parts are 3 and 7. A point that makes the two parts equal is the **midpoint**.
        figures:
          - alt: Segment AC is 10 long. Point B splits it into parts x and x + 4.
            diagram: |
              point A 0,0 above
              point B 3,0 above
              point C 10,0 above
              line A B "x" above
              line B C "x + 4" above
              dim A C "10" below
              height 90
      - title: Midpoint and distance on a grid
        text: |
          For a midpoint, **average** the coordinates of the ends.
          $$M = \left(\frac{x_1 + x_2}{2}, \frac{y_1 + y_2}{2}\right)$$
          For a distance, **subtract** them to get the run and the rise. These are the legs of a right triangle, so
          $$d = \sqrt{(x_2 - x_1)^2 + (y_2 - y_1)^2}$$
          The segment from $(1, 1)$ to $(5, 4)$ has midpoint $(3, 2.5)$ and length $\sqrt{4^2 + 3^2} = 5$.
        figures:
          - alt: A segment from (1, 1) to (5, 4) is the long side of a right triangle with a run of 4 and a rise of 3.
            plot: |
              x 0..8 "x" step=1
              y 0..5 "y" step=1
              axes equal
              line 1,1 5,4
              line 1,1 5,1 5,4 dashed orange
              point 3,2.5 "M" above-left
    problems:
      - id: length-on-a-grid
        title: The length of a slanted segment
        skill: 2
        variants:
          - {a: -3, b: -2, c: 5, d: 4}
          - {a: -6, b: -3, c: 6, d: 2}
          - {a: -5, b: -4, c: 7, d: 5}
        let:
          p: c - a
          q: d - b
        prompt: |
          What is the distance between $A(@{a}, @{b})$ and $B(@{c}, @{d})$?
        figures:
          - alt: A segment joins A at (@{a}, @{b}) to B at (@{c}, @{d}).
            plot: |
              x -8..8 "x" step=2
              y -6..6 "y" step=2
              axes equal
              line @{a},@{b} @{c},@{d}
              point @{a},@{b} "A" below-left
              point @{c},@{d} "B" above-left
        number:
          answer: hypot(p, q)
          slips:
            - value: p + q
              why: That is the length of a path that goes across and then up. The straight segment is shorter.
            - value: p^2 + q^2
              why: That is the square of the distance, so its square root is still needed.
        verify: near(answer * cos(atan2(d - b, c - a)), c - a)
        steps:
          - title: Find the run and the rise
            text: |
              Subtract matching coordinates. The segment crosses both axes, so each subtraction removes a negative.
              $$\begin{aligned} @{c} - (@{a}) &= @{p} \\ @{d} - (@{b}) &= @{q} \end{aligned}$$
          - title: Treat them as the legs of a right triangle
            text: |
              The segment is that triangle's longest side.
              $$AB^2 = @{p}^2 + @{q}^2 = @{p^2 + q^2}$$
          - title: Undo the square
            text: |
              $$AB = \sqrt{@{p^2 + q^2}} = @{hypot(p, q)}$$
              This is longer than either leg but shorter than their sum, @{p + q}, as a shortcut should be.
        takeaway: The distance formula is the Pythagorean theorem applied to the run and the rise.
      - id: overlapping-segments
        title: Two segments that overlap
        skill: 1
        variants:
          - {p: 17, q: 20, T: 30}
          - {p: 26, q: 19, T: 34}
          - {p: 21, q: 28, T: 40}
        prompt: |
          Points $A$, $B$, $C$ and $D$ lie on a line in that order, with $AC = @{p}$, $BD = @{q}$ and $AD = @{T}$. What is $BC$?
        figures:
          - alt: Points A, B, C and D lie in order on a line. AC is @{p} and BD is @{q}.
            diagram: |
              point A 0,0 below
              point B @{T - q},0 above
              point C @{p},0 below
              point D @{T},0 above
              line A D
              dim A C "@{p}" above offset=32
              dim B D "@{q}" below offset=32
              height 130
        number:
          answer: p + q - T
          slips:
            - value: T - q
              why: That is $AB$. It still has to be taken away from $AC$.
            - value: abs(p - q)
              why: That subtracts one of $AC$ and $BD$ from the other, but neither segment lies wholly inside the other.
        verify: (p - answer) + answer + (q - answer) == T
        steps:
          - title: Find a piece at one end
            text: |
              The whole segment is $AB$ followed by $BD$.
              $$AB = @{T} - @{q} = @{T - q}$$
          - title: Remove that piece from the segment that holds it
            text: |
              Since $AB + BC = AC$,
              $$BC = @{p} - @{T - q} = @{p + q - T}$$
          - title: Check by counting the overlap
            text: |
              Adding $AC$ and $BD$ covers the whole line once and $BC$ a second time. Their sum, @{p + q}, does exceed @{T} by @{p + q - T}.
        takeaway: When two segments overlap, their sum counts the shared part twice.
      - id: parts-as-expressions
        title: A part of a segment, by algebra
        skill: 1
        kind: chain
        variants:
          - {a: 2, b: 5, c: 4, d: 3, T: 44}
          - {a: 3, b: 4, c: 5, d: 9, T: 43}
          - {a: 4, b: 7, c: 3, d: 5, T: 58}
        let:
          X: (T - b + d) / (a + c)
        prompt: |
          Point $Q$ is on segment $PR$. If $PQ = @{a}x + @{b}$, $QR = @{c}x - @{d}$ and $PR = @{T}$, what is $QR$?
        number:
          answer: c * X - d
          slips:
            - value: X
              why: That is $x$. The length $QR$ comes from putting it into $@{c}x - @{d}$.
            - value: T / 2
              why: That makes $Q$ the midpoint, but nothing says that the two parts are equal.
            - value: a * X + b
              why: That is the other part, $PQ$.
        verify: near((answer + d) / c, (T - answer - b) / a)
        steps:
          - title: Relate the two parts to the whole
            text: |
              $Q$ is between $P$ and $R$, so $PQ + QR = PR$.
              $$(@{a}x + @{b}) + (@{c}x - @{d}) = @{T}$$
          - title: Collect like terms and solve
            text: |
              The $x$ terms combine, and so do the constants.
              $$\begin{aligned} @{poly([a + c, b - d])} &= @{T} \\ @{a + c}x &= @{T - b + d} \\ x &= @{X} \end{aligned}$$
          - title: Turn the unknown back into a length
            text: |
              $$QR = @{c}(@{X}) - @{d} = @{c * X - d}$$
              The other part is @{a * X + b}, and the two do total @{T}.
        takeaway: Solving for the variable is only the middle of the job when the question asks for a length.
      - id: missing-endpoint
        title: The other end of a segment
        skill: 2
        variants:
          - {a: -3, b: 8, p: 1, q: 2}
          - {a: 6, b: -5, p: 2, q: -1}
          - {a: -7, b: -2, p: -1, q: 4}
        prompt: |
          The midpoint of segment $AB$ is $M(@{p}, @{q})$, and one end is $A(@{a}, @{b})$. Where is $B$?
        choice:
          show: '$(@{it[1]}, @{it[2]})$'
          right: {value: '[2 * p - a, 2 * q - b]'}
          wrong:
            - value: '[(a + p) / 2, (b + q) / 2]'
              why: That is halfway between $A$ and $M$. Here $M$ is already the middle, so $B$ lies beyond it.
            - value: '[p - a, q - b]'
              why: That is the move from $A$ to $M$. It still has to be added to the coordinates of $M$.
            - value: '[2 * a - p, 2 * b - q]'
              why: That extends the segment past $A$, which would make $A$ the midpoint.
        verify: (answer[1] + a) / 2 == p and (answer[2] + b) / 2 == q
        steps:
          - title: Find the move from the known end to the middle
            text: |
              Subtract the coordinates of $A$ from those of $M$. The change in $x$ is $@{p} - @{par(a)} = @{p - a}$, and the change in $y$ is $@{q} - @{par(b)} = @{q - b}$.
          - title: Make the same move again
            text: |
              The second half of the segment is a copy of the first, starting from $M$.
              $$\begin{aligned} x &= @{p} @{signed(p - a)} = @{2 * p - a} \\ y &= @{q} @{signed(q - b)} = @{2 * q - b} \end{aligned}$$
          - title: Check by averaging the ends
            text: |
              The average of $@{a}$ and $@{2 * p - a}$ is $@{p}$, and the average of $@{b}$ and $@{2 * q - b}$ is $@{q}$. Those are the coordinates of $M$.
        takeaway: To find a missing endpoint, repeat the move that leads from the known end to the midpoint.
      - id: path-to-a-midpoint
        title: A path to the middle of a road
        skill: 2
        kind: chain
        variants:
          - {a: -4, b: 1, c: 6, d: 5, p: 4, q: -1, s: 50}
          - {a: -5, b: -2, c: 1, d: 6, p: 6, q: -4, s: 20}
          - {a: 1, b: 9, c: 7, d: 3, p: -1, q: -6, s: 30}
        let:
          u: (a + c) / 2
          v: (b + d) / 2
          D: hypot(p - u, q - v)
        prompt: |
          On a park map, a straight road runs from $A(@{a}, @{b})$ to $B(@{c}, @{d})$. A straight path joins the midpoint of that road to a fountain at $F(@{p}, @{q})$. Each map unit stands for @{s} m. How long is the real path?
        number:
          answer: s * D
          unit: m
          slips:
            - value: D
              why: That is the length in map units, each of which stands for @{s} m.
            - value: s * (abs(p - u) + abs(q - v))
              why: That adds the run and the rise, as if the path followed the grid lines.
        verify: 'FA = (p - a)^2 + (q - b)^2; FB = (p - c)^2 + (q - d)^2; AB = (a - c)^2 + (b - d)^2; near(4 * (answer / s)^2, 2 * FA + 2 * FB - AB)'
        steps:
          - title: Locate where the path meets the road
            text: |
              Average the coordinates of the road's ends.
              $$x = \frac{@{a} + @{c}}{2} = @{u}$$
              $$y = \frac{@{b} + @{d}}{2} = @{v}$$
          - title: Measure from there to the fountain
            text: |
              From $(@{u}, @{v})$ to $(@{p}, @{q})$ is @{abs(p - u)} units across and @{abs(q - v)} units down.
              $$\sqrt{@{abs(p - u)}^2 + @{abs(q - v)}^2} = \sqrt{@{D^2}} = @{D}$$
          - title: Apply the map's scale
            text: |
              Each of those @{D} units is @{s} m on the ground.
              $$@{D} \times @{s} = @{s * D}\ \text{m}$$
        takeaway: Average coordinates to find a place, and subtract them to find a length.
  - id: angle-pairs
    title: Angle Pairs and Bisectors
    cards:
      - title: Three pairs to recognize
        text: |
          In $\angle ABC$, the middle letter is the vertex, and $m\angle ABC$ is its measure.

          **Complementary** angles total 90°, and **supplementary** angles total 180°. So an angle of $x$ degrees has complement $90 - x$ and supplement $180 - x$.

          Where two lines cross, neighboring angles form a **linear pair** and are supplementary. Opposite angles are **vertical angles** and are equal. One angle of 50° therefore fixes the others at 130°, 50° and 130°.
        figures:
          - alt: Two lines cross. Two opposite angles are 50 degrees each, and the angle between them is 130 degrees.
            diagram: |
              line -4,0 4,0 both
              line 3<230 3<50 both
              angle 4,0 0,0 3<50 "50°"
              angle -4,0 0,0 3<230 "50°"
              text 0.9<125 "130°" blue
              height 140
      - title: A bisector makes equal halves
        text: |
          Angles that sit side by side add, just as segments do. A ray that splits an angle into two equal parts **bisects** it. That gives two possible equations: one half equals the other half, or the whole equals twice a half.

          Suppose the halves measure $5x$ and $3x + 12$ degrees. Then $5x = 3x + 12$, so $x = 6$. Each half is 30°, and the whole angle is 60°.
    problems:
      - id: angles-around-a-crossing
        title: Angles around one point
        skill: 3
        variants:
          - {a: 35}
          - {a: 52}
        prompt: |
          Lines $AB$ and $CD$ cross at $O$, and ray $OE$ is perpendicular to line $AB$. Given $m\angle BOC = @{a}^\circ$, match each angle to its measure.
        figures:
          - alt: Line AB is horizontal, with B on the right. Ray OE points straight up. Ray OC is @{a} degrees above OB, and OD points opposite to OC.
            diagram: |
              point O 0,0 below-right
              point A -4,0 left
              point B 4,0 right
              point C 4<@{a}
              point D 3<@{a + 180}
              point E 0,3.6 above
              line A B
              line C D
              line O E
              rightangle A O E
              angle B O C "@{a}°"
        match:
          - left: $\angle AOD$
            right: '@{a}°'
            why: It is vertical to $\angle BOC$, so the two are equal.
          - left: $\angle COE$
            right: '@{90 - a}°'
            why: With $\angle BOC$ it fills a right angle.
          - left: $\angle BOD$
            right: '@{180 - a}°'
            why: With $\angle BOC$ it fills one side of line $CD$.
          - left: $\angle DOE$
            right: '@{90 + a}°'
            why: It is made of $\angle AOD$ and the right angle $AOE$.
        steps:
          - title: Start with the two full lines
            text: |
              $\angle AOD$ is opposite the given angle, so it is also @{a}°. $\angle BOD$ forms a linear pair with the given angle.
              $$180^\circ - @{a}^\circ = @{180 - a}^\circ$$
          - title: Split the right angle that holds the given angle
            text: |
              Ray $OC$ lies inside the right angle $BOE$, which leaves $90^\circ - @{a}^\circ = @{90 - a}^\circ$ for $\angle COE$.
          - title: Build the remaining angle from two parts
            text: |
              Turning from $OD$ to $OA$ and on to $OE$ covers $@{a}^\circ + 90^\circ = @{90 + a}^\circ$.
        takeaway: Look for straight lines and right angles, because each one supplies a known total.
      - id: vertical-then-neighbor
        title: The angle beside a vertical pair
        skill: 3
        kind: chain
        variants:
          - {a: 3, b: 14, c: 5, d: 10}
          - {a: 2, b: 25, c: 6, d: 47}
          - {a: 4, b: 6, c: 7, d: 21}
        let:
          X: (b + d) / (c - a)
          t: a * X + b
        prompt: |
          Two lines cross as shown. If $m\angle 1 = (@{a}x + @{b})^\circ$ and $m\angle 3 = (@{c}x - @{d})^\circ$, what is $m\angle 2$?
        figures:
          - alt: Two lines cross. Angles 1 and 3 are opposite each other, and angle 2 lies between them.
            diagram: |
              line 4<@{180 + t / 2} 4<@{t / 2} both
              line 4<@{180 - t / 2} 4<@{-t / 2} both
              text -1.3,0 "1"
              text 0,0.6 "2"
              text 1.3,0 "3"
              height 130
        number:
          answer: 180 - t
          unit: °
          slips:
            - value: t
              why: That is the measure of angles 1 and 3. Angle 2 is their supplement.
            - value: 90 - t
              why: That subtracts from 90°, but angles 1 and 2 together make a straight line.
            - value: 180 - X
              why: That subtracts $x$ from 180°. The measure of angle 1 is $@{a}x + @{b}$, not $x$.
        verify: near((180 - answer - b) / a, (180 - answer + d) / c)
        steps:
          - title: Decide how the two given angles are related
            text: |
              Angles 1 and 3 are vertical angles, so their measures are equal.
              $$\begin{aligned} @{a}x + @{b} &= @{c}x - @{d} \\ @{b + d} &= @{c - a}x \\ x &= @{X} \end{aligned}$$
          - title: Find their shared measure
            text: |
              Either expression will do. Angle 1 has $@{a}(@{X}) + @{b} = @{t}$ degrees.
          - title: Move to the neighboring angle
            text: |
              Angles 1 and 2 form a linear pair.
              $$m\angle 2 = 180^\circ - @{t}^\circ = @{180 - t}^\circ$$
        takeaway: At a crossing, opposite angles are equal and neighboring angles total 180°.
      - id: half-and-whole
        title: A bisected angle, from a half and the whole
        skill: 4
        variants:
          - {a: 2, b: 9, c: 7, d: 21}
          - {a: 3, b: 4, c: 8, d: 26}
          - {a: 2, b: 15, c: 8, d: 18}
        let:
          X: (2 * b + d) / (c - 2 * a)
          h: a * X + b
        prompt: |
          Ray $BD$ bisects $\angle ABC$. If $m\angle ABD = (@{a}x + @{b})^\circ$ and $m\angle ABC = (@{c}x - @{d})^\circ$, what is $x$?
        figures:
          - alt: Ray BD lies inside angle ABC and splits it into two equal angles.
            diagram: |
              point B 0,0 below
              point A 4,0 right
              point D 4<@{h}
              point C 4<@{2 * h}
              line A B C
              line B D blue
              height 150
        number:
          answer: X
          slips:
            - value: (b + d) / (c - a)
              why: That sets the two expressions equal, but one is a half and the other is the whole angle.
            - value: (b + d) / (c - 2 * a)
              why: That doubles $@{a}x$ but not the @{b}. The 2 multiplies the entire half.
        verify: near((c * answer - d) - (a * answer + b), a * answer + b)
        steps:
          - title: Decide which expression is a half and which is the whole
            text: |
              $\angle ABD$ ends at the bisector, so two copies of it make $\angle ABC$.
              $$2(@{a}x + @{b}) = @{c}x - @{d}$$
          - title: Distribute and solve
            text: |
              Double both terms, and then gather the $x$ terms on the right.
              $$\begin{aligned} @{2 * a}x + @{2 * b} &= @{c}x - @{d} \\ @{2 * b + d} &= @{c - 2 * a}x \\ x &= @{X} \end{aligned}$$
          - title: Check the two measures
            text: |
              The half has $@{a}(@{X}) + @{b} = @{h}$ degrees. The whole has $@{c}(@{X}) - @{d} = @{2 * h}$, which is twice as many.
        takeaway: Before writing a bisector equation, check whether you have two halves or a half and the whole.
      - id: supplement-against-complement
        title: Comparing a supplement with a complement
        skill: 3
        kind: chain
        variants:
          - {k: 5, m: 10}
          - {k: 4, m: 15}
          - {k: 4, m: 24}
        let:
          X: (90 * k + m - 180) / (k - 1)
        prompt: |
          The supplement of an angle is @{m}° more than @{k} times its complement. What is the measure of the angle?
        number:
          answer: X
          unit: °
          slips:
            - value: 90 - X
              why: That is the complement of the angle, not the angle itself.
            - value: (90 * k - m - 180) / (k - 1)
              why: That adds the @{m}° to the supplement, which is already the larger of the two amounts.
        verify: near((180 - answer) - k * (90 - answer), m)
        steps:
          - title: Write both partners in terms of the angle
            text: |
              If the angle has $x$ degrees, its supplement has $180 - x$ and its complement has $90 - x$.
          - title: Translate the sentence
            text: |
              Multiplying the complement by @{k} and adding @{m} gives the supplement.
              $$180 - x = @{k}(90 - x) + @{m}$$
          - title: Expand and solve
            text: |
              After expanding, add $@{k}x$ to both sides and subtract 180.
              $$\begin{aligned} 180 - x &= @{90 * k + m} - @{k}x \\ @{k - 1}x &= @{90 * k + m - 180} \\ x &= @{X} \end{aligned}$$
          - title: Test the result in the original sentence
            text: |
              The complement is @{90 - X}°, and $@{k}(@{90 - X}) + @{m} = @{180 - X}$. That is indeed the supplement of @{X}°.
        takeaway: One variable is enough to describe an angle, its complement and its supplement.
      - id: bisected-twice
        title: Two bisectors above a line
        skill: 4
        kind: chain
        variants:
          - {g: 96}
          - {g: 105}
          - {g: 87}
        let:
          t: g / 3
        prompt: |
          Point $O$ is on line $AB$. Ray $OD$ bisects $\angle AOC$, and ray $OE$ bisects $\angle DOC$. If $m\angle AOE = @{g}^\circ$, what is $m\angle COB$?
        figures:
          - alt: O lies between A and B on a line. Turning from OA to OB above the line, the rays are OD, OE and OC, in that order.
            diagram: |
              point O 0,0 below
              point A -4,0 left
              point B 4,0 right
              point D 4<@{180 - 2 * t} above
              point E 4<@{180 - 3 * t} above
              point C 4<@{180 - 4 * t} above-right
              line A B
              line O C
              line O D blue
              line O E orange
              height 170
        number:
          answer: 180 - 4 * t
          unit: °
          slips:
            - value: 4 * t
              why: That is $m\angle AOC$. The question asks for the rest of the straight angle.
            - value: 180 - g
              why: That is $m\angle EOB$, which still includes $\angle EOC$.
        verify: 'C = 180 - answer; near(mean([mean([0, C]), C]), g)'
        steps:
          - title: Name the smallest piece
            text: |
              Let the equal angles $DOE$ and $EOC$ each have $x$ degrees. Then $\angle DOC$ has $2x$, and so does the other half, $\angle AOD$.
          - title: Build the given angle from those pieces
            text: |
              $\angle AOE$ is made of $\angle AOD$ and $\angle DOE$.
              $$2x + x = @{g}$$
              So $x = @{t}$, and all of $\angle AOC$ has $4 \times @{t} = @{4 * t}$ degrees.
          - title: Use the straight line
            text: |
              $\angle AOC$ and $\angle COB$ form a linear pair.
              $$180^\circ - @{4 * t}^\circ = @{180 - 4 * t}^\circ$$
        takeaway: With repeated bisectors, name the smallest angle and count how many copies make each of the others.
  - id: parallel-lines
    title: Parallel Lines and Transversals
    cards:
      - title: Naming the pairs
        text: |
          A **transversal** crosses two lines and makes eight angles. Those between the two lines are interior, and the others are exterior.

          **Corresponding** angles, such as 1 and 5, hold the same position at each crossing. **Alternate** angles are at different crossings and on opposite sides of the transversal: 3 and 6 are alternate interior, while 1 and 8 are alternate exterior. Angles 3 and 5 are **same-side interior**.
        figures:
          - alt: A transversal crosses two lines. Angles 1 and 2 are above the upper line, left then right, with 3 and 4 below it. Angles 5 to 8 repeat that pattern at the lower line.
            diagram: |
              line -3,2.6 5,2.6 both
              line -3,0 5,0 both
              line -0.75,-1.3 2.25,3.9 both blue
              text 1.2,3.05 "1"
              text 2.35,3.05 "2"
              text 0.65,2.15 "3"
              text 1.8,2.15 "4"
              text -0.3,0.45 "5"
              text 0.85,0.45 "6"
              text -0.85,-0.45 "7"
              text 0.3,-0.45 "8"
              height 170
      - title: What parallel lines guarantee
        text: |
          When the two lines are **parallel**, written $m \parallel n$, corresponding angles are equal and alternate angles are equal. Same-side interior angles total 180°. If one of the eight angles is 70°, every acute one is 70° and every obtuse one is 110°.

          If a path bends between two parallel lines, draw a third parallel line through the bend. Each piece of the path then becomes a transversal.
      - title: The rules also run backward
        text: |
          To **prove** two lines parallel, find one pair of equal corresponding angles, equal alternate angles, or supplementary same-side interior angles. If such a pair fails its test, the lines are not parallel, however they look. Same-side interior angles of 101° and 80° total 181°, so those lines meet somewhere.

          The line that both angles share is the transversal. The test tells you about the **other two** lines.
    problems:
      - id: name-the-pairs
        title: Four pairs at a transversal
        skill: 5
        kind: recall
        prompt: |
          Transversal $t$ crosses lines $m$ and $n$. Match each pair of angles to its name.
        figures:
          - alt: A horizontal transversal t crosses m on the left and n on the right. At m, angles 1 and 2 are above t, left then right, with 3 and 4 below. At n, angles 5 and 6 are above, with 7 and 8 below.
            diagram: |
              line -2.5,0 6.5,0 blue
              line -0.6,-2 0.6,2
              line 3.4,-2 4.6,2
              text 6.9,0 "t"
              text 0.7,2.4 "m"
              text 4.7,2.4 "n"
              text -0.4,0.45 "1"
              text 0.65,0.45 "2"
              text -0.65,-0.45 "3"
              text 0.4,-0.45 "4"
              text 3.6,0.45 "5"
              text 4.65,0.45 "6"
              text 3.35,-0.45 "7"
              text 4.4,-0.45 "8"
              height 160
        match:
          - left: Angles 4 and 8
            right: Corresponding
            why: Each is at the lower right of its crossing.
          - left: Angles 2 and 7
            right: Alternate interior
            why: Both lie between $m$ and $n$, with one above $t$ and one below it.
          - left: Angles 3 and 6
            right: Alternate exterior
            why: Both lie outside $m$ and $n$, on opposite sides of $t$.
          - left: Angles 2 and 5
            right: Same-side interior
            why: Both lie between $m$ and $n$, and both are above $t$.
        steps:
          - title: Find the region between the two crossed lines
            text: |
              The transversal is horizontal here, so the interior is the strip from $m$ to $n$. It holds angles 2, 4, 5 and 7.
          - title: Sort the interior pairs by side
            text: |
              Angles 2 and 5 are on the same side of $t$. Angles 2 and 7 are on opposite sides, so they are alternate.
          - title: Name the other two pairs
            text: |
              Angles 3 and 6 are both exterior and on opposite sides of $t$. Sliding the left crossing along $t$ onto the right one takes angle 4 to the position of angle 8, so those correspond.
        takeaway: Find the transversal first, because the names of the pairs do not depend on which way the figure is turned.
      - id: same-side-interior-algebra
        title: Two angles between parallel lines
        skill: 5
        variants:
          - {a: 2, b: 16, c: 5, d: 11}
          - {a: 3, b: 10, c: 8, d: 6}
          - {a: 2, b: 12, c: 4, d: 12}
        let:
          X: (180 - b + d) / (a + c)
          t: a * X + b
        prompt: |
          Lines $m$ and $n$ are parallel, with $m\angle 1 = (@{a}x + @{b})^\circ$ and $m\angle 2 = (@{c}x - @{d})^\circ$. What is $m\angle 2$?
        figures:
          - alt: A transversal crosses parallel lines m and n. Angles 1 and 2 both lie between the lines, on the right of the transversal.
            diagram: |
              point P @{3 / tand(t)},3 hidden
              line -3,3 5,3
              line -3,0 5,0
              line 1.2<@{t + 180} P+1.2<@{t} blue
              text 5.5,3 "m"
              text 5.5,0 "n"
              angle 5,0 0,0 P "1"
              angle 0,0 P 5,3 "2"
              height 170
        number:
          answer: 180 - t
          unit: °
          slips:
            - value: t
              why: That is the measure of angle 1, the acute angle of the pair.
            - value: c * (b + d) / (c - a) - d
              why: That sets the two angles equal. Same-side interior angles are supplementary.
        verify: near(a * (answer + d) / c + b + answer, 180)
        steps:
          - title: Identify the kind of pair
            text: |
              Both angles are between the parallel lines and on one side of the transversal, so they total 180°.
              $$(@{a}x + @{b}) + (@{c}x - @{d}) = 180$$
          - title: Solve for the variable
            text: |
              The left side simplifies to $@{poly([a + c, b - d])}$, so
              $$x = \frac{@{180 - b + d}}{@{a + c}} = @{X}$$
          - title: Evaluate the angle that is asked for
            text: |
              Angle 2 has $@{c}(@{X}) - @{d} = @{180 - t}$ degrees. Angle 1 comes to @{t}°, which completes the 180°.
        takeaway: Between parallel lines, angles on the same side of a transversal are supplementary.
      - id: value-that-makes-parallel
        title: Making two lines parallel
        skill: 6
        kind: chain
        variants:
          - {g: 118, a: 4, b: 6}
          - {g: 125, a: 5, b: 10}
          - {g: 112, a: 2, b: 24}
        let:
          t: 180 - g
        prompt: |
          In the figure, $m\angle 1 = (@{a}x + @{b})^\circ$. What value of $x$ makes lines $m$ and $n$ parallel?
        figures:
          - alt: A transversal crosses line m above line n. The angle above m and left of the transversal is @{g} degrees. Angle 1 is below n and left of the transversal.
            diagram: |
              point P @{2.4 / tand(t)},2.4 hidden
              point T P+1.8<@{t} hidden
              point U 1.8<@{t + 180} hidden
              line -3.5,2.4 5,2.4
              line -3.5,0 5,0
              line U T blue
              text 5.5,2.4 "m"
              text 5.5,0 "n"
              angle T P -3,2.4 "@{g}°"
              angle -3,0 0,0 U "1"
              height 170
        number:
          answer: (t - b) / a
          slips:
            - value: (g - b) / a
              why: That sets the two marked angles equal, but they are neither corresponding nor alternate angles.
            - value: t
              why: That is the measure that angle 1 must have. The question asks for $x$.
        verify: near(mod(180 + a * answer + b, 180), 180 - g)
        steps:
          - title: Find the angle at the upper crossing that corresponds to angle 1
            text: |
              It lies below $m$ and left of the transversal, so it forms a linear pair with the given angle.
              $$180^\circ - @{g}^\circ = @{t}^\circ$$
          - title: State the condition for parallel lines
            text: |
              The lines are parallel exactly when corresponding angles are equal.
              $$@{a}x + @{b} = @{t}$$
          - title: Solve that condition
            text: |
              Subtract @{b}, and then divide by @{a}.
              $$x = \frac{@{t - b}}{@{a}} = @{(t - b) / a}$$
        takeaway: If two marked angles are not a pair that you can test, use a linear pair to reach one that is.
      - id: which-lines-are-parallel
        title: Testing two pairs of lines
        skill: 6
        kind: chain
        variants:
          - {a: 72, b: 72, c: 106, key: pq}
          - {a: 71, b: 74, c: 106, key: rs}
          - {a: 68, b: 68, c: 112, key: both}
          - {a: 70, b: 73, c: 110, key: neither}
        prompt: |
          In this sketch, which is not to scale, $m\angle 1 = @{a}^\circ$, $m\angle 2 = @{b}^\circ$ and $m\angle 3 = @{c}^\circ$. Which lines are parallel?
        figures:
          - alt: Line p lies above q, and line r lies left of s. Angle 1 is above p and right of r. Angle 2 is above q and right of r. Angle 3 is above q and left of s.
            diagram: |
              line -1.5,3 7.5,3
              line -1.5,0 7.5,0
              line -0.33,-1 1.55,4.65 blue
              line 4.67,-1 6.55,4.65 blue
              text 8,3 "p"
              text 8,0 "q"
              text -0.45,-1.4 "r"
              text 4.55,-1.4 "s"
              angle 7,3 1,3 1.5,4.5 "1"
              angle 5,0 0,0 1,3 "2"
              angle 6,3 5,0 0,0 "3"
              height 190
        choice:
          pick: key
          options:
            - id: pq
              text: Only $p \parallel q$
              why: That needs angles 1 and 2 to be equal while angles 2 and 3 fail to total 180°.
            - id: rs
              text: Only $r \parallel s$
              why: That needs angles 2 and 3 to total 180° while angles 1 and 2 differ.
            - id: both
              text: Both pairs
              why: That needs angles 1 and 2 to be equal and angles 2 and 3 to total 180°. At least one of those tests fails.
            - id: neither
              text: Neither pair
              why: At least one test passes. Equal angles 1 and 2 give $p \parallel q$, and supplementary angles 2 and 3 give $r \parallel s$.
        verify: 'u = abs(sind(b - a)) < 0.001; v = abs(sind(180 - c - b)) < 0.001; answer == (u ? (v ? "both" : "pq") : (v ? "rs" : "neither"))'
        steps:
          - title: Find the line that each pair of angles shares
            text: |
              Angles 1 and 2 both have a side along $r$, so they test $p$ and $q$. Angles 2 and 3 both have a side along $q$, so they test $r$ and $s$. Angles 1 and 3 share no line.
          - title: Test the corresponding angles
            text: |
              Angles 1 and 2 measure @{a}° and @{b}°. They @{a == b ? "match" : "differ"}, so $p$ and $q$ @{a == b ? "are" : "are not"} parallel.
          - title: Test the same-side interior angles
            text: |
              Angles 2 and 3 need a total of 180°.
              $$@{b}^\circ + @{c}^\circ = @{b + c}^\circ$$
              So $r$ and $s$ @{b + c == 180 ? "are" : "are not"} parallel.
        takeaway: A pair of angles tests the two lines that their shared transversal crosses.
      - id: bend-between-parallels
        title: A bend between two parallel lines
        skill: 5
        kind: chain
        variants:
          - {a: 140, b: 35}
          - {a: 128, b: 44}
          - {a: 137, b: 38}
        let:
          u: 180 - a
        prompt: |
          Lines $m$ and $n$ are parallel. What is the measure of $\angle ABC$, marked $x$?
        figures:
          - alt: A is on the upper line m, C is on the lower line n, and B lies between the lines, to the right of both. AB makes @{a} degrees with the leftward part of m. CB makes @{b} degrees with the rightward part of n. Angle x at B opens to the left.
            diagram: |
              point B 0,0 right
              point A @{-2.2 / tand(u)},2.2 above
              point C @{-2.2 / tand(b)},-2.2 below
              line -6,2.2 2,2.2
              line -6,-2.2 2,-2.2
              text 2.5,2.2 "m"
              text 2.5,-2.2 "n"
              line A B C blue
              angle -6,2.2 A B "@{a}°"
              angle 2,-2.2 C B "@{b}°"
              angle A B C "x"
              height 190
        choice:
          show: '@{it}°'
          right: {value: u + b}
          wrong:
            - value: a + b
              why: That treats both given angles as alternate interior angles. The one at $A$ is a same-side angle, so its supplement is needed.
            - value: a - b
              why: That is the supplement of $x$, the angle between $BC$ and the extension of $AB$.
            - value: 2 * b
              why: That assumes that the bend is symmetric, but its two pieces have different slants.
        verify: near(answer, abs(arg(polar(1, a) / polar(1, 180 + b))) * 180 / pi)
        steps:
          - title: Add a line through the bend
            text: |
              Draw a line through $B$ parallel to $m$ and $n$. It splits $x$ into an upper part and a lower part, each with its own transversal.
          - title: Find the upper part
            text: |
              Along $AB$, this part and the @{a}° angle are same-side interior angles.
              $$180^\circ - @{a}^\circ = @{u}^\circ$$
          - title: Find the lower part and add
            text: |
              Along $BC$, the lower part and the @{b}° angle are alternate interior angles, so they are equal.
              $$x = @{u}^\circ + @{b}^\circ = @{u + b}^\circ$$
        takeaway: An extra parallel line through a bend turns one hard angle into two familiar ones.
