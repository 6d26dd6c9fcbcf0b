skills:
  - Find a side with the Pythagorean theorem
  - Tell acute, right and obtuse triangles apart by their sides
  - Find exact sides in 45-45-90 and 30-60-90 triangles
  - Use the geometric means made by the altitude to a hypotenuse
  - Write the sine, cosine and tangent of an acute angle
  - Pick the trigonometric ratio that finds a missing side
lessons:
  - id: pythagorean-theorem
    title: The Pythagorean Theorem
    cards:
      - title: The squares of the legs add up
        text: |
          In a right triangle, the two **legs** form the right angle. The **hypotenuse** $c$ lies opposite it and is the longest side.
          $$a^2 + b^2 = c^2$$
          To find the hypotenuse, add squares. To find a leg, subtract them. With a hypotenuse of 10 and a leg of 8, the other leg is $\sqrt{100 - 64} = 6$.
        figures:
          - alt: A right triangle with legs a and b and hypotenuse c.
            diagram: |
              polygon 0,0 8,0 8,6 "a" "b" "c" fill
              rightangle 0,0 8,0 8,6
              height 120
      - title: The sides reveal the largest angle
        text: |
          First make sure that the two shorter sides total more than the longest side $c$, or there is no triangle. Then compare squares. A longer $c$ forces the opposite angle wider.

          | Comparison | Triangle |
          |---|---|
          | $c^2 < a^2 + b^2$ | Acute |
          | $c^2 = a^2 + b^2$ | Right |
          | $c^2 > a^2 + b^2$ | Obtuse |

          Sides of 2, 3 and 4 make an obtuse triangle, because $16 > 4 + 9$.
    problems:
      - id: height-of-a-guy-wire
        title: How high a wire is fastened
        skill: 1
        variants:
          - {c: 17, a: 8}
          - {c: 13, a: 5}
          - {c: 29, a: 20}
        let:
          b: sqrt(c^2 - a^2)
        prompt: |
          A straight wire @{c} m long runs from a vertical mast to a stake in level ground, @{a} m from the mast's foot. How high up the mast is the wire fastened?
        number:
          answer: b
          unit: m
          slips:
            - value: c - a
              why: That subtracts the lengths. It is their squares that are related.
            - value: c^2 - a^2
              why: That is the square of the height, with the root not yet taken.
        verify: near(answer, c * sin(acos(a / c)))
        steps:
          - title: Decide which length is the hypotenuse
            text: |
              The mast and the ground form the right angle, so the wire is the hypotenuse and the height $h$ is a leg.
              $$h^2 + @{a}^2 = @{c}^2$$
          - title: Isolate the unknown square
            text: |
              Take the known leg's square from both sides.
              $$h^2 = @{c^2} - @{a^2} = @{b^2}$$
          - title: Take the positive root
            text: |
              The height is $\sqrt{@{b^2}} = @{b}$ m, which is less than the wire's length, as it must be.
        takeaway: Identify the hypotenuse first, since that decides whether you add or subtract the squares.
      - id: sort-by-largest-angle
        title: Four sets of side lengths
        skill: 2
        prompt: |
          Match each set of lengths to the kind of triangle that it makes.
        match:
          - left: 7, 8, 10
            right: Acute
            why: The largest square, 100, is less than $49 + 64$.
          - left: 9, 15, 12
            right: Right
            why: The longest side is 15, and $81 + 144 = 225$.
          - left: 11, 5, 8
            right: Obtuse
            why: The largest square, 121, is more than $25 + 64$, and the sides do close.
          - left: 4, 6, 11
            right: No triangle
            why: The two shorter lengths total only 10, so they cannot span 11.
        verify: 'C(a, b, c) = (a^2 + b^2 - c^2) / (2 * a * b); acosd(C(7, 8, 10)) < 90 and near(acosd(C(9, 12, 15)), 90) and acosd(C(5, 8, 11)) > 90 and C(4, 6, 11) < -1'
        steps:
          - title: Check that each set can close
            text: |
              Since $4 + 6 < 11$, that set makes no triangle. In each of the others, the two shorter sides total more than the longest.
          - title: Compare the longest side's square with the other two
            text: |
              The longest side is not always listed last.
              $$\begin{aligned} 10^2 &< 7^2 + 8^2 \\ 15^2 &= 9^2 + 12^2 \\ 11^2 &> 5^2 + 8^2 \end{aligned}$$
          - title: Interpret each comparison
            text: |
              Equality means a right angle. The side of 10 is too short for one, so its triangle is acute. The side of 11 is too long, so its triangle is obtuse.
        takeaway: Check that a triangle exists before using the squares of its sides to classify it.
      - id: two-triangles-share-a-side
        title: Two right triangles with a common side
        skill: 1
        kind: chain
        variants:
          - {c: 13, p: 5, a: 21}
          - {c: 10, p: 6, a: 21}
          - {c: 17, p: 8, a: 28}
        let:
          h: sqrt(c^2 - p^2)
          q: a - p
        prompt: |
          In $\triangle ABC$, $AD$ is perpendicular to $BC$. If $AB = @{c}$, $BD = @{p}$ and $BC = @{a}$, what is $AC$?
        figures:
          - alt: The altitude from A meets BC at D, between B and C. AB is @{c}, BD is @{p} and all of BC is @{a}.
            diagram: |
              point B 0,0 nodot left
              point C @{a},0 nodot right
              point A @{p},@{h} nodot
              point D @{p},0 nodot below
              polygon A B C "@{c}" "" ""
              line B D "@{p}" below
              line A D blue
              rightangle A D C
              dim B C "@{a}" below offset=32
              height 190
        choice:
          show: '@{fix(it, 1)}'
          right: {value: 'hypot(h, q)'}
          wrong:
            - value: sqrt(a^2 - c^2)
              why: That treats $\angle BAC$ as a right angle, but the only right angles are at $D$.
            - value: hypot(h, a)
              why: That uses all of $BC$ as a leg. The leg of $\triangle ADC$ is only $DC$.
            - value: hypot(c, q)
              why: That uses the slanted side $AB$ as the height. The leg $AD$ is shorter.
        verify: near(answer, abs(polar(c, acosd(p / c)) - a))
        steps:
          - title: Start in the right triangle with two known sides
            text: |
              In $\triangle ABD$, the hypotenuse is $AB$.
              $$AD = \sqrt{@{c}^2 - @{p}^2} = @{h}$$
          - title: Find the other triangle's base
            text: |
              It is the rest of $BC$, so $DC = @{a} - @{p} = @{q}$.
          - title: Use the shared side again
            text: |
              In $\triangle ADC$, the unknown side is the hypotenuse.
              $$AC = \sqrt{@{h}^2 + @{q}^2} = @{hypot(h, q)}$$
        takeaway: A side shared by two right triangles carries information from one to the other.
      - id: third-sides-for-an-acute-triangle
        title: Third sides that keep every angle acute
        skill: 2
        kind: chain
        variants:
          - {a: 5, b: 8}
          - {a: 7, b: 10}
          - {a: 9, b: 11}
        let:
          lo: floor(sqrt(b^2 - a^2)) + 1
          hi: floor(hypot(a, b))
        prompt: |
          A triangle has sides @{a}, @{b} and $n$, where $n$ is a whole number. Which values of $n$ are all those that make the triangle **acute**?
        choice:
          show: 'From @{it[1]} through @{it[2]}'
          right: {value: '[lo, hi]'}
          wrong:
            - value: '[b - a + 1, hi]'
              why: That checks only the angle opposite $n$. When $n$ is small, the angle opposite @{b} becomes obtuse.
            - value: '[lo, a + b - 1]'
              why: That checks only the angle opposite @{b}. When $n$ is large, the angle opposite $n$ becomes obtuse.
            - value: '[b - a + 1, a + b - 1]'
              why: Those values all make triangles, but the ones at both ends of the range are obtuse.
        verify: 'ang(p, q, r) = acosd((p^2 + q^2 - r^2) / (2 * p * q)); countOf(f(n) = (max(ang(a, b, n), ang(a, n, b)) < 90) != (n >= answer[1] and n <= answer[2]), b - a + 1, a + b - 1) == 0'
        steps:
          - title: Suppose that the unknown side is the longest
            text: |
              Then an acute triangle needs $n^2 < @{a^2} + @{b^2}$, or $n^2 < @{a^2 + b^2}$. The largest whole number that works is @{hi}.
          - title: Suppose that a known side is the longest
            text: |
              That side is @{b}, so we need $@{b^2} < @{a^2} + n^2$, or $n^2 > @{b^2 - a^2}$. The smallest whole number that works is @{lo}.
          - title: Combine the two limits
            text: |
              Every value from @{lo} through @{hi} passes both tests. All of them lie between @{b - a} and @{a + b}, so the triangles exist.
        takeaway: When a side is unknown, consider each side that could be the longest.
      - id: rope-longer-than-the-pole
        title: A pole measured with its own rope
        skill: 1
        kind: chain
        variants:
          - {k: 2, d: 10}
          - {k: 3, d: 15}
          - {k: 2, d: 12}
        let:
          h: (d^2 - k^2) / (2 * k)
        prompt: |
          A rope tied to the top of a vertical pole is @{k} ft longer than the pole. Pulled straight, it just reaches the level ground @{d} ft from the pole's foot. How tall is the pole?
        number:
          answer: h
          unit: ft
          slips:
            - value: h + k
              why: That is the length of the rope, which is the hypotenuse.
            - value: 2 * h
              why: That expands $(h + @{k})^2$ with a middle term of $@{k}h$. The middle term is twice that.
        verify: near(hypot(answer, d) - answer, k)
        steps:
          - title: Describe both unknown sides with one letter
            text: |
              The pole is a leg of length $h$, and the rope is the hypotenuse, of length $h + @{k}$.
              $$h^2 + @{d}^2 = (h + @{k})^2$$
          - title: Expand the square
            text: |
              Squaring a sum produces a middle term.
              $$h^2 + @{d^2} = h^2 + @{2 * k}h + @{k^2}$$
          - title: Cancel and solve
            text: |
              The $h^2$ terms cancel, leaving a linear equation.
              $$h = \frac{@{d^2} - @{k^2}}{@{2 * k}} = @{h}\ \text{ft}$$
        takeaway: One known side is enough if you also know how the other two sides are related.
  - id: special-triangles-and-altitudes
    title: Special Triangles and Altitudes
    cards:
      - title: Two triangles worth knowing
        text: |
          Half of a square is a **45-45-90** triangle. Its legs are equal, and its hypotenuse is $\sqrt2$ times a leg.

          Half of an equilateral triangle is a **30-60-90** triangle. The short leg faces the 30° angle. The hypotenuse is twice the short leg, and the long leg is $\sqrt3$ times it.

          To go backward, divide and then clear the root from the denominator.
          $$\frac{4}{\sqrt2} = \frac{4\sqrt2}{2} = 2\sqrt2$$
        figures:
          - alt: A 45-45-90 triangle has sides s, s and s root 2. A 30-60-90 triangle has sides s, s root 3 and 2s.
            diagram: |
              polygon 0,0 4,0 4,4 "s" "s" "s√2" fill
              rightangle 0,0 4,0 4,4
              angle 4,0 0,0 4,4 "45°"
              polygon 5.8,0 12.728,0 12.728,4 "s√3" "s" "2s" fill
              rightangle 5.8,0 12.728,0 12.728,4
              angle 12.728,0 5.8,0 12.728,4 "30°"
              height 130
      - title: An altitude makes three similar triangles
        text: |
          The **altitude** to the hypotenuse is the perpendicular from the right angle. It cuts the hypotenuse into pieces $p$ and $q$, and makes two triangles similar to the original. Their proportions give
          $$h^2 = pq \qquad a^2 = p(p + q)$$
          where leg $a$ touches piece $p$. We call $h$ the **geometric mean** of $p$ and $q$. If $p = 1$ and $q = 4$, then $h = 2$ and $a = \sqrt5$.
        figures:
          - alt: The altitude h cuts the hypotenuse into p and q. Leg a touches piece p.
            diagram: |
              line 0,0 3.6,0 "p" below
              line 3.6,0 10,0 "q" below
              line 0,0 3.6,4.8 "a" above-left
              line 3.6,4.8 10,0
              line 3.6,0 3.6,4.8 "h" blue right
              rightangle 0,0 3.6,4.8 10,0
              rightangle 10,0 3.6,0 3.6,4.8
              height 130
    problems:
      - id: square-from-its-diagonal
        title: A square's perimeter from its diagonal
        skill: 3
        variants:
          - {d: 10}
          - {d: 14}
          - {d: 6}
        prompt: |
          The diagonal of a square is @{d} cm long. What is the square's exact perimeter?
        choice:
          show: '$@{surd(round(it^2, 6))}$ cm'
          right: {value: 2 * d * sqrt(2)}
          wrong:
            - value: 4 * d * sqrt(2)
              why: That multiplies the diagonal by $\sqrt2$ to get a side, but a side is shorter than the diagonal.
            - value: 2 * d
              why: That makes a side half of the diagonal, which is the rule for a 30-60-90 triangle.
            - value: d / sqrt(2)
              why: That is the length of one side, and the perimeter has four.
        verify: near(hypot(answer / 4, answer / 4), d)
        steps:
          - title: Identify the triangle that the diagonal makes
            text: |
              Two sides $s$ and the diagonal form a 45-45-90 triangle, so $s\sqrt2 = @{d}$.
          - title: Solve for a side
            text: |
              Divide by $\sqrt2$, and then multiply top and bottom by $\sqrt2$.
              $$s = \frac{@{d}}{\sqrt2} = \frac{@{d}\sqrt2}{2} = @{d / 2}\sqrt2$$
          - title: Go around the square
            text: |
              Four equal sides total $4 \times @{d / 2}\sqrt2 = @{2 * d}\sqrt2$ cm.
        takeaway: In a 45-45-90 triangle, multiply by the square root of 2 to reach the hypotenuse and divide to come back.
      - id: hypotenuse-from-the-long-leg
        title: An equilateral triangle from its height
        skill: 3
        variants:
          - {h: 9}
          - {h: 12}
          - {h: 15}
        prompt: |
          An equilateral triangle has a height of @{h} cm. What is the exact length of each side?
        figures:
          - alt: An equilateral triangle with a dashed height of @{h} cm.
            diagram: |
              polygon -3,0 3,0 0,5.196 fill
              line 0,0 0,5.196 dashed
              text 0.1,1.7 "@{h} cm" right
              rightangle -3,0 0,0 0,5
              height 140
        choice:
          show: '$@{surd(round(it^2, 6))}$ cm'
          right: {value: 2 * h / sqrt(3)}
          wrong:
            - value: 2 * h
              why: That doubles the height, but the height faces the 60° angle and is the long leg.
            - value: h / sqrt(3)
              why: That is the short leg, which is only half of a side.
            - value: h * sqrt(2)
              why: That uses the ratio for a 45-45-90 triangle, but the base angles here are 60°.
        verify: near(answer^2, (answer / 2)^2 + h^2)
        steps:
          - title: Place the height in a special triangle
            text: |
              The height cuts off a 30-60-90 triangle. It faces the 60° base angle, so it is the long leg.
          - title: Find the short leg
            text: |
              The long leg is $\sqrt3$ times the short one, so divide.
              $$\frac{@{h}}{\sqrt3} = \frac{@{h}\sqrt3}{3} = @{h / 3}\sqrt3$$
          - title: Find the hypotenuse
            text: |
              A full side is twice the short leg, or $@{2 * h / 3}\sqrt3$ cm.
        takeaway: In a 30-60-90 triangle, find the short leg first, because both other sides come from it.
      - id: altitude-from-the-pieces
        title: The altitude to a hypotenuse
        skill: 4
        variants:
          - {p: 4, c: 13}
          - {p: 9, c: 25}
          - {p: 5, c: 25}
        let:
          q: c - p
          h: sqrt(p * q)
        prompt: |
          $\triangle ABC$ has a right angle at $C$, and $CD$ is the altitude to its hypotenuse. If $AD = @{p}$ and $AB = @{c}$, what is $CD$?
        figures:
          - alt: The altitude from the right angle C meets AB at D. AD is @{p} and all of AB is @{c}.
            diagram: |
              point A 0,0 nodot left
              point B @{c},0 nodot right
              point C @{p},@{h} nodot
              point D @{p},0 nodot below
              polygon A B C
              line A D "@{p}" below
              line C D blue
              rightangle A C B
              rightangle C D B
              dim A B "@{c}" below offset=32
              height 190
        number:
          answer: h
          slips:
            - value: c / 2
              why: That is the ordinary average of the two pieces. The altitude is the square root of their product.
            - value: p * q
              why: That is $CD^2$, the product of the two pieces.
        verify: near(atand(p / answer) + atand((c - p) / answer), 90)
        steps:
          - title: Find both pieces of the hypotenuse
            text: |
              One is $AD = @{p}$, and the other is $DB = @{c} - @{p} = @{q}$.
          - title: Compare the two small triangles
            text: |
              They are similar. The altitude is the long leg of one and the short leg of the other.
              $$\frac{@{p}}{CD} = \frac{CD}{@{q}}$$
          - title: Solve for the altitude
            text: |
              Cross-multiplying gives its square.
              $$CD = \sqrt{@{p} \times @{q}} = @{h}$$
        takeaway: The altitude to a hypotenuse is the geometric mean of the two pieces that it makes.
      - id: far-piece-from-a-leg
        title: The rest of a hypotenuse
        skill: 4
        kind: chain
        variants:
          - {a: 6, p: 4}
          - {a: 10, p: 4}
          - {a: 12, p: 8}
        let:
          c: a^2 / p
        prompt: |
          In right triangle $PQR$, the altitude from the right angle $R$ meets the hypotenuse at $S$. If $PR = @{a}$ and $PS = @{p}$, what is $SQ$?
        figures:
          - alt: The altitude RS meets hypotenuse PQ at S. Leg PR is @{a} and piece PS is @{p}.
            diagram: |
              point P 0,0 nodot left
              point Q @{c},0 nodot right
              point R @{p},@{sqrt(a^2 - p^2)} nodot
              point S @{p},0 nodot below
              polygon P Q R "" "" "@{a}"
              line P S "@{p}" below
              line R S blue
              rightangle P R Q
              rightangle R S Q
              height 160
        number:
          answer: c - p
          slips:
            - value: c
              why: That is the whole hypotenuse $PQ$. A leg is the geometric mean of its own piece and the whole, not of the two pieces.
            - value: 2 * (a - p)
              why: That makes the leg the ordinary average of $PS$ and $PQ$ instead of their geometric mean.
        verify: 'h2 = a^2 - p^2; near(a^2 + h2 + answer^2, (p + answer)^2)'
        steps:
          - title: Find two similar triangles that contain the known leg
            text: |
              $\triangle PSR$ and $\triangle PRQ$ are right triangles that share angle $P$. In each, divide the hypotenuse by the leg that touches $P$.
              $$\frac{@{a}}{@{p}} = \frac{PQ}{@{a}}$$
          - title: Solve for the whole hypotenuse
            text: |
              The known leg appears twice in the proportion, so it is squared.
              $$PQ = \frac{@{a}^2}{@{p}} = @{c}$$
          - title: Remove the known piece
            text: |
              What remains is $SQ = @{c} - @{p} = @{c - p}$.
        takeaway: A leg is the geometric mean of the whole hypotenuse and the piece that it touches.
      - id: base-across-two-special-triangles
        title: A triangle with angles of 45° and 30°
        skill: 3
        kind: chain
        variants:
          - {c: 12}
          - {c: 8}
          - {c: 20}
        let:
          h: c / 2
        prompt: |
          In $\triangle ABC$, $m\angle A = 45^\circ$, $m\angle B = 30^\circ$ and $BC = @{c}$. What is the exact length of $AB$?
        figures:
          - alt: Triangle ABC has angles of 45 degrees at A and 30 degrees at B. Side BC is @{c}.
            diagram: |
              point A 0,0 nodot
              point B 8.196,0 nodot
              point C 3,3 nodot
              polygon A B C "" "@{c}" "" fill
              angle B A C "45°"
              angle C B A "30°"
              height 140
        choice:
          right: {value: h + h * sqrt(3), text: '$@{h} + @{h}\sqrt3$'}
          wrong:
            - value: h * sqrt(3)
              text: '$@{h}\sqrt3$'
              why: That is only the part of $AB$ that lies under $BC$.
            - value: h * sqrt(2) + h * sqrt(3)
              text: '$@{h}\sqrt2 + @{h}\sqrt3$'
              why: That adds the hypotenuse $AC$ of the 45-45-90 triangle instead of its leg along $AB$.
            - value: c + c * sqrt(3)
              text: '$@{c} + @{c}\sqrt3$'
              why: That takes the height to be @{c}. The height faces the 30° angle, so it is half of $BC$.
        verify: near(answer / sind(105), c / sind(45))
        steps:
          - title: Create right triangles
            text: |
              Drop the altitude $CD$ to side $AB$. It makes a 45-45-90 triangle at $A$ and a 30-60-90 triangle at $B$.
          - title: Solve the triangle that has a known side
            text: |
              Its hypotenuse is @{c}, so the short leg is $CD = @{h}$ and the long leg is $DB = @{h}\sqrt3$.
          - title: Cross to the other triangle
            text: |
              Its legs are equal, so $AD = CD = @{h}$.
          - title: Add the two parts of the base
            text: |
              Only one part contains a root, so the terms cannot be combined.
              $$AB = @{h} + @{h}\sqrt3$$
        takeaway: When a triangle has angles of 30°, 45° or 60°, an altitude can split it into special right triangles.
  - id: trigonometric-ratios
    title: Sine, Cosine and Tangent
    cards:
      - title: Three ratios for one angle
        text: |
          Right triangles with the same acute angle $\theta$ are similar, so their side ratios depend only on $\theta$. The **opposite** leg faces the angle, and the **adjacent** leg touches it.
          $$\sin\theta = \frac{\text{opp}}{\text{hyp}} \qquad \cos\theta = \frac{\text{adj}}{\text{hyp}}$$
          $$\tan\theta = \frac{\text{opp}}{\text{adj}}$$
          If the opposite leg is 3, the adjacent leg 4 and the hypotenuse 5, these are 0.6, 0.8 and 0.75. From the other acute angle, the two legs trade names.
        figures:
          - alt: A right triangle with the angle θ, and its sides labeled adjacent, opposite and hypotenuse.
            diagram: |
              polygon 0,0 4,0 4,3 "adjacent" "opposite" "hypotenuse" fill
              rightangle 0,0 4,0 4,3
              angle 4,0 0,0 4,3 "θ"
              height 130
      - title: Link the side you know to the side you want
        text: |
          Name both sides from the given angle, and choose the one ratio that uses them. Suppose the leg opposite a 20° angle is 5 and you want the hypotenuse $c$. Then $\sin 20^\circ = 5/c$. The unknown is underneath, so multiply by $c$ and divide by the sine.
          $$c = \frac{5}{\sin(20^\circ)} \approx 14.6$$
          Keep your calculator in degree mode. An **angle of elevation** is measured upward from the horizontal.
    problems:
      - id: four-ratios-in-one-triangle
        title: Reading ratios from a triangle
        skill: 5
        variants:
          - {a: 8, b: 15, c: 17}
          - {a: 5, b: 12, c: 13}
        prompt: |
          $\triangle ABC$ has a right angle at $C$. Match each ratio to its value.
        figures:
          - alt: Right triangle ABC rests on its hypotenuse AB, which is @{c}. Leg BC is @{a} and leg AC is @{b}.
            diagram: |
              point A 0,0 nodot
              point B @{c},0 nodot
              point C @{b^2 / c},@{a * b / c} nodot
              polygon A B C "@{c}" "@{a}" "@{b}" fill
              rightangle A C B
              height 150
        match:
          - left: $\sin A$
            right: $@{a}/@{c}$
            why: Leg $BC$ is opposite $A$, and $AB$ is the hypotenuse.
          - left: $\cos A$
            right: $@{b}/@{c}$
            why: Leg $AC$ is adjacent to $A$, and $AB$ is the hypotenuse.
          - left: $\tan A$
            right: $@{a}/@{b}$
            why: From $A$, the opposite leg is $BC$ and the adjacent leg is $AC$.
          - left: $\tan B$
            right: $@{b}/@{a}$
            why: From $B$, the opposite leg is $AC$ and the adjacent leg is $BC$.
        steps:
          - title: Find the hypotenuse
            text: |
              It faces the right angle, so it is $AB = @{c}$, even though it is drawn along the bottom.
          - title: Name the legs from one acute angle
            text: |
              From $A$, the opposite leg is @{a} and the adjacent leg is @{b}. So the sine is $@{a}/@{c}$, the cosine is $@{b}/@{c}$, and the tangent is $@{a}/@{b}$.
          - title: Rename them from the other
            text: |
              From $B$, the leg of @{b} is opposite and the leg of @{a} is adjacent, so $\tan B = @{b}/@{a}$.
        takeaway: Opposite and adjacent depend on the angle that you stand at, while the hypotenuse never changes.
      - id: expression-for-a-hypotenuse
        title: Choosing an expression for a side
        skill: 6
        variants:
          - {g: 38, a: 14}
          - {g: 27, a: 9}
          - {g: 41, a: 22}
        prompt: |
          Which expression gives the length $x$ in this right triangle?
        figures:
          - alt: A right triangle has an angle of @{g} degrees. The leg that touches that angle is @{a}, and the side facing the right angle is x.
            diagram: |
              polygon 0,0 6,0 0,@{-6 * tand(g)} "@{a}" "x" "" fill
              rightangle 6,0 0,0 0,-2
              angle 0,0 6,0 0,@{-6 * tand(g)} "@{g}°"
              height 150
        choice:
          right: {value: a / cosd(g), text: '$\dfrac{@{a}}{\cos @{g}^\circ}$'}
          wrong:
            - value: a * cosd(g)
              text: '$@{a}\cos @{g}^\circ$'
              why: That treats @{a} as the hypotenuse, and it gives a length shorter than @{a}.
            - value: a / sind(g)
              text: '$\dfrac{@{a}}{\sin @{g}^\circ}$'
              why: Sine uses the opposite leg, but the leg of @{a} touches the angle.
            - value: a * tand(g)
              text: '$@{a}\tan @{g}^\circ$'
              why: That gives the other leg, since tangent does not involve the hypotenuse.
        verify: near(answer, hypot(a, a * tand(g)))
        steps:
          - title: Name the two marked sides from the angle
            text: |
              Side $x$ faces the right angle, so it is the hypotenuse. The side of @{a} is the leg adjacent to the @{g}° angle.
          - title: Write the ratio that uses both
            text: |
              Adjacent over hypotenuse is the cosine.
              $$\cos @{g}^\circ = \frac{@{a}}{x}$$
          - title: Free the unknown from the denominator
            text: |
              Multiply both sides by $x$, and then divide by the cosine.
              $$x = \frac{@{a}}{\cos(@{g}^\circ)} \approx @{fix(a / cosd(g), 1)}$$
        takeaway: To reach a hypotenuse from a leg, divide by the sine or cosine, which makes the result longer.
      - id: cosine-from-a-tangent
        title: One ratio from another
        skill: 5
        kind: chain
        variants:
          - {a: 7, b: 24}
          - {a: 20, b: 21}
          - {a: 12, b: 5}
        let:
          c: hypot(a, b)
        prompt: |
          $\triangle PQR$ has a right angle at $R$, and $\tan P = @{frac(a, b)}$. What is $\cos Q$?
        choice:
          show: '$@{frac(it)}$'
          right: {value: a / c}
          wrong:
            - value: b / c
              why: That is $\cos P$. The leg adjacent to $Q$ is the one opposite $P$.
            - value: b / a
              why: That is $\tan Q$. A cosine needs the hypotenuse.
            - value: a / (a + b)
              why: That adds the legs to get the hypotenuse instead of adding their squares.
        verify: near(answer, cosd(90 - atand(a / b)))
        steps:
          - title: Build a triangle with the given ratio
            text: |
              Size does not affect the ratios, so let the leg opposite $P$ be $QR = @{a}$ and the adjacent leg be $PR = @{b}$.
          - title: Find the third side
            text: |
              The hypotenuse is
              $$PQ = \sqrt{@{a}^2 + @{b}^2} = @{c}$$
          - title: Look from the other acute angle
            text: |
              The leg that touches $Q$ is $QR$.
              $$\cos Q = \frac{QR}{PQ} = \frac{@{a}}{@{c}}$$
        takeaway: One trigonometric ratio gives two sides, and the Pythagorean theorem then unlocks all the other ratios.
      - id: tree-from-an-elevation
        title: A tree's height from an angle
        skill: 6
        kind: chain
        variants:
          - {d: 18, g: 35, h: 1.6}
          - {d: 14, g: 41, h: 1.5}
          - {d: 20, g: 28, h: 1.7}
        let:
          r: d * tand(g)
        prompt: |
          A ranger stands on level ground @{d} m from a vertical tree. From her eyes, @{h} m above the ground, the angle of elevation to its top is @{g}°. How tall is the tree?
        figures:
          - alt: A line of sight rises at @{g} degrees from an eye @{h} m above the ground to the top of a tree @{d} m away.
            diagram: |
              line 0,0 @{d},0 "@{d} m" below
              line 0,0 0,@{h} "@{h} m" blue thick left
              line @{d},0 @{d},@{h + r} green thick
              line 0,@{h} @{d},@{h} dashed gray
              line 0,@{h} @{d},@{h + r} dashed
              angle @{d},@{h} 0,@{h} @{d},@{h + r} "@{g}°"
              height 180
        number:
          answer: h + r
          decimals: 1
          unit: m
          slips:
            - value: r
              why: That is the height above her eyes, without the @{h} m below them.
            - value: h + d * sind(g)
              why: That uses the sine, as if @{d} m were the slanted line of sight instead of the level distance.
        verify: near(atan2d(answer - h, d), g)
        steps:
          - title: Choose a ratio for the triangle above eye level
            text: |
              The level distance is adjacent to the angle, and the rise $y$ is opposite it. Two legs call for the tangent.
              $$\tan @{g}^\circ = \frac{y}{@{d}}$$
          - title: Find the rise
            text: |
              Multiply both sides by the level distance.
              $$y = @{d}\tan(@{g}^\circ) \approx @{fix(r, 2)}\ \text{m}$$
          - title: Add the part below her eyes
            text: |
              The triangle starts @{h} m above the ground.
              $$@{fix(r, 2)} + @{h} \approx @{fix(h + r, 1)}\ \text{m}$$
        takeaway: An angle of elevation gives the height above the observer's eye, not above the ground.
      - id: antenna-on-a-roof
        title: An antenna seen from the street
        skill: 6
        kind: chain
        variants:
          - {H: 30, a: 32, b: 44}
          - {H: 24, a: 28, b: 41}
          - {H: 45, a: 36, b: 47}
        let:
          d: H / tand(a)
          T: d * tand(b)
        prompt: |
          A vertical antenna rises from the top of a building's wall, which is @{H} m tall. From a point $P$ on the level ground, the angle of elevation is @{a}° to the bottom of the antenna and @{b}° to its top. How tall is the antenna?
        figures:
          - alt: Two lines of sight from P reach the top of a wall @{H} m tall and the top of an antenna directly above it.
            diagram: |
              point P 0,0 left
              line P @{d},0
              rect @{d},0 @{d + 12},@{H} "" "@{H} m" "" "" fill
              line @{d},@{H} @{d},@{T} "antenna" orange thick right
              line P @{d},@{H} dashed
              line P @{d},@{T} dashed
              height 170
        number:
          answer: T - H
          decimals: 1
          unit: m
          slips:
            - value: T
              why: That is the height of the antenna's top above the ground, which includes the wall.
            - value: d * tand(b - a)
              why: That uses the tangent of the difference of the angles, but the thin triangle between the sight lines has no right angle.
            - value: H * (b - a) / a
              why: That makes height proportional to the angle. It is proportional to the angle's tangent.
        verify: near(answer / sind(b - a), H / sind(a) / sind(90 - b))
        steps:
          - title: Use the wall to find the ground distance
            text: |
              The wall is opposite the @{a}° angle, and the distance $d$ is adjacent, so $\tan @{a}^\circ = @{H}/d$.
              $$d = \frac{@{H}}{\tan(@{a}^\circ)} \approx @{fix(d, 2)}\ \text{m}$$
          - title: Use that distance in the taller triangle
            text: |
              Its opposite leg reaches the top of the antenna.
              $$@{fix(d, 2)}\tan(@{b}^\circ) \approx @{fix(T, 2)}\ \text{m}$$
          - title: Subtract the wall
            text: |
              The antenna is the difference between the two heights.
              $$@{fix(T, 2)} - @{H} \approx @{fix(T - H, 1)}\ \text{m}$$
        takeaway: With two angles of elevation, solve two right triangles and subtract the heights, never the angles.
