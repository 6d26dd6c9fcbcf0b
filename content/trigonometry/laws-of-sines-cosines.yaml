skills:
  - Find a side with the law of sines
  - Handle the ambiguous case
  - Find a side with the law of cosines
  - Find an angle from three sides
  - Find the area of any triangle
  - Navigate with bearings
lessons:
  - id: law-of-sines
    title: The Law of Sines
    cards:
      - title: Pair each side with the angle across
        text: |
          In triangle $ABC$, side $a$ is opposite angle $A$, and so on. The height from $C$ equals both $b\sin A$ and $a\sin B$, which leads to the **law of sines**.
          $$\frac{a}{\sin A} = \frac{b}{\sin B} = \frac{c}{\sin C}$$
          You need one complete pair. If a side of 5 faces 30°, every side is 10 times the sine of its opposite angle. When you know two angles, the third makes the total 180°.
        figures:
          - alt: Triangle ABC has sides a, b and c opposite its corners, and a dashed height from C.
            diagram: |
              point A 0,0 nodot
              point B 7,0 nodot
              point C 4.5,3.2 nodot
              polygon A B C "c" "a" "b" fill
              line C 4.5,0 dashed
              height 130
      - title: A side that can swing
        text: |
          Given an acute $A$ and sides $b$ and $a$, picture $a$ swinging from $C$. It must reach down a height of $h = b\sin A$.

          | Length | Triangles |
          |---|---|
          | $a < h$ | None |
          | $a = h$ | One, right |
          | $h < a < b$ | Two |
          | $a \ge b$ | One |

          When there are two, their angles at $B$ add up to 180°, and arcsine finds only the acute one. If $A$ is obtuse, a triangle exists only when $a > b$.
        figures:
          - alt: Side a swings from C and meets the base in two places, making two triangles with the same angle A.
            diagram: |
              point A 0,0 nodot left
              point C 4.5,3 nodot above
              line A 7.5,0
              line A C "b"
              line C 6.2,0 "a" orange right
              line C 2.8,0 "a" orange dashed right
              height 120
    problems:
      - id: side-from-two-angles
        title: A side from two angles
        skill: 1
        variants:
          - {A: 42, B: 73, a: 12}
          - {A: 35, B: 108, a: 9}
          - {A: 64, B: 47, a: 20}
        let:
          b: a * sind(B) / sind(A)
        prompt: |
          In triangle $ABC$, angle $A$ is @{A}°, angle $B$ is @{B}° and $BC = @{a}$ cm. Find $AC$.
        figures:
          - alt: Triangle ABC has @{A} degrees at A, @{B} degrees at B, and a side BC of @{a} cm.
            diagram: |
              point A 0,0 nodot
              point B @{a * sind(A + B) / sind(A)},0 nodot
              point C @{b}<@{A} nodot
              polygon A B C "" "@{a} cm" ""
              angle B A C "@{A}°"
              angle C B A "@{B}°"
              height 170
        number:
          answer: b
          significant: 3
          unit: cm
          slips:
            - value: a * sind(A) / sind(B)
              why: That pairs each side with an angle that it touches, instead of the one across from it.
            - value: a * B / A
              why: Sides are proportional to the sines of the angles, not to the angles themselves.
        verify: c = answer * cosd(A) + a * cosd(B); near(abs(polar(answer, A) - c), a)
        steps:
          - title: Match each side to its opposite angle
            text: |
              Side $BC$ faces $A$, and $AC$ faces $B$.
              $$\frac{AC}{\sin(@{B}^\circ)} = \frac{@{a}}{\sin(@{A}^\circ)}$$
          - title: Solve the proportion
            text: |
              Multiply both sides by the sine under $AC$.
              $$AC = \frac{@{a}\sin(@{B}^\circ)}{\sin(@{A}^\circ)} \approx @{sig(b, 3)}\ \text{cm}$$
          - title: Compare the sides with their angles
            text: |
              Angle $B$ is @{B > A ? "larger" : "smaller"} than $A$, so its side should be @{B > A ? "longer" : "shorter"} than @{a} cm, and it is.
        takeaway: The law of sines links each side to the angle that does not touch it.
      - id: how-many-triangles
        title: Four lengths for a swinging side
        skill: 2
        variants:
          - {b: 12}
          - {b: 20}
        prompt: |
          A triangle is to have $A = 30^\circ$ and $b = @{b}$, with side $a$ opposite $A$. Match each length to what can be built.
        match:
          - left: $a = @{b / 2 - 1}$
            right: No triangle
            why: The side is too short to reach the base.
          - left: $a = @{b / 2}$
            right: Just a right triangle
            why: The side reaches the base only when it hangs straight down.
          - left: $a = @{b - 3}$
            right: Two triangles
            why: The side meets the base on both sides of the height, without passing $A$.
          - left: $a = @{b + 3}$
            right: Just an obtuse triangle
            why: Swinging inward would pass $A$. In the one triangle left, $B$ is under 30°, so $C$ is obtuse.
        verify: near(b * sind(30), b / 2) and asind(b / 2 / (b - 3)) > 30 and asind(b / 2 / (b + 3)) < 30
        steps:
          - title: Find the shortest side that could close the triangle
            text: |
              It is the height from $C$ to the base.
              $$h = @{b}\sin(30^\circ) = @{b / 2}$$
          - title: Test the short lengths against it
            text: |
              A side of @{b / 2 - 1} cannot reach. A side of @{b / 2} just reaches, at a right angle.
          - title: Test the long lengths against the given side
            text: |
              A side of @{b - 3} is shorter than $b$, so it fits leaning either way. A side of @{b + 3} fits only leaning away from $A$, with $B$ below 30° and so $C$ above 120°.
        takeaway: Compare the swinging side first with the height and then with the other given side.
      - id: fire-from-two-towers
        title: A fire seen from two towers
        skill: 1
        kind: chain
        variants:
          - {c: 14, A: 38, B: 67}
          - {c: 9, A: 71, B: 44}
          - {c: 22, A: 33, B: 79}
        let:
          C: 180 - A - B
          d: c * sind(min(A, B)) / sind(C)
        prompt: |
          Towers $A$ and $B$ stand @{c} km apart on a plain. Their sight lines to a fire $F$ make angles of @{A}° at $A$ and @{B}° at $B$ with the segment $AB$. How far is the fire from the **nearer** tower?
        number:
          answer: d
          significant: 3
          unit: km
          slips:
            - value: c * sind(max(A, B)) / sind(C)
              why: That is the distance from the farther tower.
            - value: c * sind(min(A, B))
              why: That assumes a right angle at the fire.
        verify: h = c / (1 / tand(A) + 1 / tand(B)); near(answer, min(h / sind(A), h / sind(B)))
        steps:
          - title: Find the angle opposite the known side
            text: |
              The law of sines needs one complete pair. In degrees, the angle at the fire is $180 - @{A} - @{B} = @{C}$.
          - title: Decide which sight line is shorter
            text: |
              It faces the smaller angle, @{min(A, B)}°, so it is the one from tower @{A < B ? "B" : "A"}.
          - title: Find its length
            text: |
              Scale the baseline by the ratio of the two sines.
              $$\frac{@{c}\sin(@{min(A, B)}^\circ)}{\sin(@{C}^\circ)} \approx @{sig(d, 3)}\ \text{km}$$
        takeaway: When the known side lies between the known angles, find the third angle first.
      - id: the-second-triangle
        title: The smaller of two triangles
        skill: 2
        kind: chain
        variants:
          - {A: 35, a: 7, b: 10}
          - {A: 28, a: 9, b: 15}
          - {A: 41, a: 11, b: 14}
        let:
          s: b * sind(A) / a
          B: asind(s)
          c: a * sind(B - A) / sind(A)
        prompt: |
          Two different triangles $ABC$ have $A = @{A}^\circ$, $BC = @{a}$ cm and $AC = @{b}$ cm. What is the **shorter** possible length of $AB$?
        number:
          answer: c
          significant: 3
          unit: cm
          slips:
            - value: a * sind(A + B) / sind(A)
              why: That uses the acute angle at $B$, which gives the longer base.
            - value: b * cosd(A)
              why: That reaches the foot of the height from $C$, midway between the two positions of $B$.
        verify: near(answer, root(f(t) = abs(polar(b, A) - t) - a, 0, 40))
        steps:
          - title: Find the sine of the angle opposite the other given side
            text: |
              The complete pair is $A$ and $BC$.
              $$\sin B = \frac{@{b}\sin(@{A}^\circ)}{@{a}} \approx @{fix(s, 4)}$$
          - title: List both angles with that sine
            text: |
              Arcsine gives @{fix(B, 2)}°, and its supplement is @{fix(180 - B, 2)}°.
          - title: Choose the case with the shorter base
            text: |
              Side $AB$ faces $C$, which is smaller when $B$ is obtuse. In degrees,
              $$180 - @{A} - @{fix(180 - B, 2)} = @{fix(B - A, 2)}$$
          - title: Use the law of sines again
            text: |
              The same complete pair still applies.
              $$\frac{@{a}\sin(@{fix(B - A, 2)}^\circ)}{\sin(@{A}^\circ)} \approx @{sig(c, 3)}\ \text{cm}$$
        takeaway: Whenever an arcsine gives a triangle's angle, ask whether its supplement fits too.
      - id: lengths-that-give-two
        title: Lengths that leave a choice
        skill: 2
        kind: chain
        variants:
          - {A: 40, b: 18}
          - {A: 25, b: 16}
          - {A: 52, b: 30}
        let:
          h: b * sind(A)
        prompt: |
          Triangle $ABC$ is to have $A = @{A}^\circ$ and $AC = @{b}$. For how many **whole-number** lengths of $BC$ are two different triangles possible?
        number:
          answer: b - ceil(h)
          slips:
            - value: b - ceil(h) + 1
              why: That includes one length too many. At @{floor(h)} the side cannot reach, and at @{b} the second triangle collapses onto $AC$.
            - value: b - 1
              why: That counts every length below @{b}, including those too short to reach the base.
        verify: answer == countOf(f(a) = (b * cosd(A))^2 > b^2 - a^2 and b^2 - a^2 > 0, 1, 100)
        steps:
          - title: Find how long the side must be to cross the base twice
            text: |
              It must be longer than the height from $C$.
              $$@{b}\sin(@{A}^\circ) \approx @{fix(h, 2)}$$
          - title: Find when the inner crossing is lost
            text: |
              As the side grows, that crossing slides toward $A$. It arrives when $BC$ equals $AC$, so we need $BC < @{b}$.
          - title: Count the whole numbers in between
            text: |
              They run from @{ceil(h)} to @{b - 1}, which makes @{b - ceil(h)} lengths.
        takeaway: Two triangles need a swinging side strictly between the height and the other given side.
  - id: law-of-cosines
    title: The Law of Cosines
    cards:
      - title: Pythagoras with a correction
        text: |
          If sides $a$ and $b$ meet at the angle $C$, the **law of cosines** gives the side across from it.
          $$c^2 = a^2 + b^2 - 2ab\cos C$$
          At 90° the last term vanishes. An acute angle makes $c$ shorter than that, and an obtuse angle, with its negative cosine, makes it longer.

          Sides of 3 and 8 that meet at 60° give $9 + 64 - 24 = 49$, so the third side is 7.
      - title: Three sides fix every angle
        text: |
          Rearranged, the same law gives an angle. The square that is subtracted belongs to the side **opposite** it.
          $$\cos C = \frac{a^2 + b^2 - c^2}{2ab}$$
          The largest angle faces the longest side. With sides 2, 3 and 4, its cosine is $-3/12$, so it is obtuse. Arccosine covers 0° to 180°, so there is no ambiguous case. A triangle exists only if the two shorter sides total more than the longest.
    problems:
      - id: across-a-pond
        title: The distance across a pond
        skill: 3
        variants:
          - {a: 80, b: 55, C: 112}
          - {a: 120, b: 70, C: 124}
          - {a: 65, b: 45, C: 105}
        let:
          k: -2 * a * b * cosd(C)
          c: sqrt(a^2 + b^2 + k)
        prompt: |
          Posts $A$ and $B$ are on opposite sides of a pond. From $C$, they are @{b} m and @{a} m away, and the angle between them is @{C}°. How far apart are the posts?
        figures:
          - alt: Sides CA of @{b} m and CB of @{a} m meet at @{C} degrees. The side AB is dashed.
            diagram: |
              point C 0,0 below-left
              point B @{a},0 right
              point A @{b}<@{C} above
              line C B "@{a} m" below
              line C A "@{b} m" left
              line A B dashed blue
              angle B C A "@{C}°"
              height 150
        number:
          answer: c
          significant: 3
          unit: m
          slips:
            - value: sqrt(a^2 + b^2 - k)
              why: That loses a minus sign. Subtracting a negative cosine term makes the side longer.
            - value: hypot(a, b)
              why: That would need a right angle at $C$.
        verify: near(answer, abs(polar(b, C) - a))
        steps:
          - title: Choose the law that fits what is known
            text: |
              We have two sides and the angle between them, but no side with its opposite angle. So start the law of cosines with $@{a}^2 + @{b}^2 = @{a^2 + b^2}$.
          - title: Find the correction for the angle
            text: |
              An obtuse angle has a negative cosine, so this term is positive.
              $$-2(@{a})(@{b})\cos(@{C}^\circ) \approx @{fix(k, 0)}$$
          - title: Add and take the root
            text: |
              The sum is the square of the distance.
              $$AB \approx \sqrt{@{fix(c^2, 0)}} \approx @{sig(c, 3)}\ \text{m}$$
        takeaway: Two sides and the angle between them call for the law of cosines.
      - id: classify-by-sides
        title: Shapes from three lengths
        skill: 4
        prompt: |
          Match each set of lengths to the triangle that it makes.
        match:
          - left: 8, 15, 16
            right: Acute
            why: The largest square, 256, is less than 289.
          - left: 8, 15, 17
            right: Right
            why: The largest square is exactly 289.
          - left: 8, 15, 20
            right: Obtuse
            why: The largest square, 400, is more than 289, and the sides still meet.
          - left: 8, 15, 24
            right: No triangle
            why: The two shorter lengths total only 23.
        steps:
          - title: Check that the sides can meet
            text: |
              Laid end to end, 8 and 15 reach 23. They cannot span 24.
          - title: Find what sets the sign of the largest angle's cosine
            text: |
              Its numerator is $8^2 + 15^2 - c^2$, or $289 - c^2$, and its denominator is positive.
          - title: Test each longest side
            text: |
              For 16, 17 and 20, the numerator is 33, 0 and −111. So the largest angle is acute, right and obtuse in turn.
        takeaway: Compare the longest side's square with the sum of the other two squares to classify a triangle.
      - id: largest-angle-of-a-sail
        title: The widest corner of a shade sail
        skill: 4
        variants:
          - {a: 5, b: 7, c: 10}
          - {a: 4, b: 6, c: 9}
          - {a: 6, b: 8, c: 11}
        let:
          k: (a^2 + b^2 - c^2) / (2 * a * b)
        prompt: |
          A flat triangular shade sail has edges of @{b} m, @{c} m and @{a} m. What is its largest angle?
        number:
          answer: acosd(k)
          decimals: 1
          tolerance: 0.1
          unit: °
          slips:
            - value: acosd(-k)
              why: That is the supplement, which comes from dropping the cosine's minus sign or from using an arcsine.
            - value: acosd((a^2 + c^2 - b^2) / (2 * a * c))
              why: That is the angle opposite the @{b} m edge, which is not the longest.
        verify: near(abs(polar(a, answer) - b), c)
        steps:
          - title: Locate the angle
            text: |
              It faces the longest edge, @{c} m, so it lies between the other two.
          - title: Find its cosine
            text: |
              Subtract the square of the opposite edge.
              $$\frac{@{a}^2 + @{b}^2 - @{c}^2}{2(@{a})(@{b})} \approx @{fix(k, 4)}$$
          - title: Keep the sign as you invert
            text: |
              A negative cosine means an obtuse angle.
              $$\arccos(@{fix(k, 4)}) \approx @{fix(acosd(k), 1)}^\circ$$
        takeaway: Use the law of cosines for the largest angle, because its sign reveals an obtuse one.
      - id: side-from-a-quadratic
        title: An unknown side beside the angle
        skill: 3
        kind: chain
        variants:
          - {b: 7, a: 13}
          - {b: 5, a: 19}
          - {b: 6, a: 14}
        let:
          c: (sqrt(4 * a^2 - 3 * b^2) - b) / 2
        prompt: |
          In triangle $ABC$, angle $A$ is 120°, $AC = @{b}$ and $BC = @{a}$. Find the exact length of $AB$.
        number:
          answer: c
          slips:
            - value: c + b
              why: That takes the cosine of 120° as positive, which is the triangle for 60°.
            - value: sqrt(a^2 + b^2 + a * b)
              why: That puts the 120° angle between the two given sides, but $BC$ is opposite it.
        verify: near(answer, a * sind(60 - asind(b * sind(120) / a)) / sind(120))
        steps:
          - title: Write the law of cosines around the known angle
            text: |
              Its opposite side, $BC$, stands alone. With $x = AB$ and a cosine of $-1/2$, the last term becomes $+@{b}x$.
              $$@{a}^2 = x^2 + @{b}^2 + @{b}x$$
          - title: Solve the quadratic that results
            text: |
              Collect the terms and factor.
              $$\begin{aligned} x^2 + @{b}x - @{a^2 - b^2} &= 0 \\ (x - @{c})(x + @{c + b}) &= 0 \end{aligned}$$
          - title: Keep the root that is a length
            text: |
              Only @{c} is positive. It is shorter than $BC$, as it must be when $A$ is obtuse.
        takeaway: If the unknown side touches the known angle, the law of cosines becomes a quadratic.
      - id: brace-to-a-midpoint
        title: A brace to the middle of a side
        skill: 3
        kind: chain
        variants:
          - {c: 12, b: 7, a: 9}
          - {c: 10, b: 6, a: 11}
          - {c: 16, b: 9, a: 13}
        let:
          k: (b^2 + c^2 - a^2) / (2 * b * c)
          m: b^2 + c^2 / 4 - b * c * k
        prompt: |
          A triangular frame has $AB = @{c}$ m, $AC = @{b}$ m and $BC = @{a}$ m. A brace joins $C$ to the midpoint $M$ of $AB$. How long is it?
        figures:
          - alt: In triangle ABC, a dashed brace runs from C to the midpoint M of AB.
            diagram: |
              point A 0,0 nodot
              point B @{c},0 nodot
              point C @{b}<@{acosd(k)} nodot
              point M @{c / 2},0 below
              polygon A B C "" "@{a} m" "@{b} m"
              line A M ticks=1
              line M B ticks=1
              line C M dashed orange
              height 150
        number:
          answer: sqrt(m)
          significant: 3
          unit: m
          slips:
            - value: b * sqrt(1 - k^2)
              why: That is the height from $C$. The brace is not perpendicular to $AB$, because the other sides are unequal.
            - value: sqrt(b^2 - c^2 / 4)
              why: That assumes a right angle at $M$.
        verify: near((2 * answer)^2 + c^2, 2 * a^2 + 2 * b^2)
        steps:
          - title: Find an angle that two triangles share
            text: |
              Triangle $AMC$ has two known sides, @{b} m and @{c / 2} m. The angle between them is also angle $A$ of the whole frame.
          - title: Get its cosine from the whole frame
            text: |
              Side $BC$ is opposite it.
              $$\cos A = \frac{@{b}^2 + @{c}^2 - @{a}^2}{2(@{b})(@{c})} = @{frac(b^2 + c^2 - a^2, 2 * b * c)}$$
          - title: Use that cosine in the smaller triangle
            text: |
              There is no need to find the angle itself.
              $$\begin{aligned} CM^2 &= @{b^2} + @{c^2 / 4} - @{b * c} \cdot @{frac(b^2 + c^2 - a^2, 2 * b * c)} \\ &= @{m} \end{aligned}$$
              So the brace is $\sqrt{@{m}} \approx @{sig(sqrt(m), 3)}$ m long.
        takeaway: A shared angle carries information from a triangle that you know to one that you do not.
  - id: areas-and-bearings
    title: Areas and Bearings
    cards:
      - title: Area without a height
        text: |
          If sides $a$ and $b$ meet at the angle $C$, the height onto $a$ is $b\sin C$. So the area is
          $$K = \tfrac12 ab\sin C$$
          With three sides, use **Heron's formula**, where $s$ is half the perimeter.
          $$K = \sqrt{s(s - a)(s - b)(s - c)}$$
          Sides of 5, 5 and 6 have $s = 8$, so the product under the root is 144 and the area is 12.
      - title: Bearings start at north
        text: |
          A **bearing** is measured clockwise from north, so east is 090° and south is 180°.

          When a route changes bearing, the difference is the angle **turned**, which lies outside the triangle. The inside angle is its supplement. Changing from 040° to 100° is a turn of 60°, so the two legs meet at 120°. The law of cosines then gives the direct distance, and an angle at the start gives its bearing.
        figures:
          - alt: A route heads out on a bearing of 40 degrees, then turns right by 60 degrees. The inside angle between its legs is 120 degrees.
            diagram: |
              point B 4<50 hidden
              arrow 0,0 0,3.6 "N" gray
              arrow 0,0 B blue
              line B B+2.2<50 dashed gray
              arrow B B+4<-10 blue
              angle B 0,0 0,3 "40°"
              angle B+4<-10 B B+2<50 "60°"
              angle 0,0 B B+4<-10 "120°" green
              height 160
    problems:
      - id: corner-lot-area
        title: The area of a corner lot
        skill: 5
        variants:
          - {a: 32, b: 25, C: 115}
          - {a: 40, b: 18, C: 68}
          - {a: 28, b: 22, C: 132}
        let:
          h: b * sind(C)
        prompt: |
          A triangular lot has sides of @{a} m and @{b} m that meet at @{C}°. What is its area?
        choice:
          show: '@{sig(it, 3)} m²'
          right: {value: a * h / 2}
          wrong:
            - value: a * b / 2
              why: That uses a slanting side as the height.
            - value: a * h
              why: That is the parallelogram on these two sides, which is twice the triangle.
            - value: abs(a * b * cosd(C)) / 2
              why: The cosine gives a side's reach along the base, not its height above it.
        verify: c = abs(polar(b, C) - a); s = (a + b + c) / 2; near(answer^2, s * (s - a) * (s - b) * (s - c))
        steps:
          - title: Find the height above one side
            text: |
              Take the @{a} m side as the base. The other side's far end stands off its line by
              $$@{b}\sin(@{C}^\circ) \approx @{sig(h, 4)}\ \text{m}$$
          - title: Take half of base times height
            text: |
              This works whether the height falls inside the triangle or outside it.
              $$\tfrac12(@{a})(@{sig(h, 4)}) \approx @{sig(a * h / 2, 3)}\ \text{m}^2$$
          - title: Compare with a square corner
            text: |
              At 90°, these sides would enclose their greatest area, @{a * b / 2} m². Our result is smaller, as it should be.
        takeaway: The sine of the included angle turns a slanting side into a height.
      - id: shortest-altitude
        title: The shortest height of a triangle
        skill: 5
        kind: chain
        variants:
          - {a: 9, b: 10, c: 17}
          - {a: 11, b: 13, c: 20}
          - {a: 12, b: 17, c: 25}
        let:
          s: (a + b + c) / 2
          K: sqrt(s * (s - a) * (s - b) * (s - c))
        prompt: |
          A triangle has sides of @{a} cm, @{b} cm and @{c} cm. Each side can serve as a base, with its own height. What is the **shortest** of the three heights?
        number:
          answer: 2 * K / c
          decimals: 2
          unit: cm
          slips:
            - value: 2 * K / a
              why: The shortest base has the longest height, because their product is fixed.
            - value: K / c
              why: That leaves the half out of the area of a triangle.
        verify: near(sqrt(a^2 - answer^2) + sqrt(b^2 - answer^2), c)
        steps:
          - title: Find the quantity that all three heights share
            text: |
              Each gives the same area. Half the perimeter is @{s}, so Heron's formula gives
              $$\sqrt{@{s}(@{s - a})(@{s - b})(@{s - c})} = @{K}\ \text{cm}^2$$
          - title: Choose the base
            text: |
              Base times height is always @{2 * K}, so the shortest height stands on the longest side.
          - title: Divide to get that height
            text: |
              The longest side is @{c} cm.
              $$h = \frac{@{2 * K}}{@{c}} \approx @{fix(2 * K / c, 2)}\ \text{cm}$$
        takeaway: Finding an area in two ways gives a height without any angles.
      - id: distance-after-two-legs
        title: How far a boat is from port
        skill: 6
        kind: chain
        variants:
          - {a: 18, p: 50, b: 12, q: 115}
          - {a: 25, p: 35, b: 30, q: 105}
          - {a: 14, p: 65, b: 20, q: 170}
        let:
          C: 180 - (q - p)
          k: -2 * a * b * cosd(C)
          d: sqrt(a^2 + b^2 + k)
        prompt: |
          A boat sails @{a} km from port on a bearing of @{p}°, and then @{b} km on a bearing of @{q}°. Bearings are clockwise from north. Treating the sea as flat, how far is the boat from port?
        figures:
          - alt: The first leg leaves port at @{p} degrees from north. The second leaves its end at @{q} degrees from north.
            diagram: |
              point B @{a}<@{90 - p} hidden
              point C B+@{b}<@{90 - q} hidden
              point 0,0 "port" below
              arrow 0,0 0,@{0.7 * a} "N" gray
              arrow B B+0,@{0.45 * a} "N" gray
              line 0,0 B "@{a} km" blue arrow below-right
              line B C "@{b} km" blue arrow
              angle B 0,0 0,5 "@{p}°"
              angle C B B+0,5 "@{q}°"
              height 210
        number:
          answer: d
          significant: 3
          unit: km
          slips:
            - value: sqrt(a^2 + b^2 - k)
              why: That uses the angle turned as the triangle's angle. The inside angle is its supplement.
            - value: hypot(a, b)
              why: That treats the two legs as perpendicular.
        verify: near(answer, hypot(a * sind(p) + b * sind(q), a * cosd(p) + b * cosd(q)))
        steps:
          - title: Find the angle between the legs
            text: |
              The boat turns by $@{q} - @{p} = @{q - p}$ degrees from straight ahead. That leaves @{C}° inside the triangle.
          - title: Find the square of the side that closes the triangle
            text: |
              The squares of the legs total @{a^2 + b^2}, and the law of cosines adds
              $$-2(@{a})(@{b})\cos(@{C}^\circ) \approx @{fix(k, 1)}$$
          - title: Take the root
            text: |
              The direct distance must be less than the @{a + b} km sailed.
              $$\sqrt{@{fix(d^2, 1)}} \approx @{sig(d, 3)}\ \text{km}$$
        takeaway: The angle between two legs is 180° minus the angle turned.
      - id: four-sided-field
        title: The area of a four-sided field
        skill: 5
        kind: chain
        variants:
          - {a: 30, b: 50, c: 60, d: 50}
          - {a: 70, b: 80, c: 110, d: 100}
          - {a: 60, b: 100, c: 120, d: 80}
        let:
          g: sqrt(a^2 + b^2 + a * b)
          s: (g + c + d) / 2
          K1: a * b * sind(120) / 2
          K2: sqrt(s * (s - g) * (s - c) * (s - d))
        prompt: |
          A flat field has the four sides shown, and its angle at $A$ is 120°. What is its area?
        figures:
          - alt: Convex quadrilateral ABCD has AB = @{b} m, BC = @{d} m, CD = @{c} m and DA = @{a} m, with 120 degrees at A.
            diagram: |
              point A 0,0 nodot
              point B @{b},0 nodot
              point D @{a}<120 nodot
              point C B+@{d}<@{180 - asind(a * sind(120) / g) - acosd((g^2 + d^2 - c^2) / (2 * g * d))} nodot
              polygon A B C D "@{b} m" "@{d} m" "@{c} m" "@{a} m" fill
              angle B A D "120°"
              height 180
        number:
          answer: K1 + K2
          significant: 3
          unit: m²
          slips:
            - value: K1 + c * d * sind(120) / 2
              why: That assumes the angle at $C$ is 120° or 60°. It is fixed by the diagonal and the other two sides.
            - value: K2
              why: That is triangle $BCD$ alone.
        verify: g = abs(polar(a, 120) - b); t = root(f(z) = abs(polar(c, z) - d) - g, 1, 179); near(2 * answer, b * im(polar(a, 120)) + c * d * sind(t))
        steps:
          - title: Cut the field so that the known angle stays whole
            text: |
              The diagonal $BD$ does this. In square meters, triangle $ABD$ has area
              $$\tfrac12(@{a})(@{b})\sin(120^\circ) \approx @{fix(K1, 1)}$$
          - title: Find the diagonal
            text: |
              The cosine of 120° is $-1/2$, so the law of cosines gives
              $$\sqrt{@{a}^2 + @{b}^2 + @{a * b}} = @{g}\ \text{m}$$
          - title: Find the other triangle from its three sides
            text: |
              Half of its perimeter is @{s} m.
              $$\sqrt{@{s}(@{s - g})(@{s - c})(@{s - d})} \approx @{fix(K2, 1)}$$
          - title: Put the two parts together
            text: |
              They meet only along the diagonal.
              $$@{fix(K1, 1)} + @{fix(K2, 1)} \approx @{sig(K1 + K2, 3)}\ \text{m}^2$$
        takeaway: Split a polygon along the diagonal that faces a known angle.
      - id: bearing-for-home
        title: The bearing for the flight home
        skill: 6
        kind: chain
        variants:
          - {a: 8, p: 40, b: 5, q: 110}
          - {a: 9, p: 75, b: 6, q: 155}
          - {a: 7, p: 20, b: 4, q: 130}
        let:
          C: 180 - (q - p)
          d: sqrt(a^2 + b^2 - 2 * a * b * cosd(C))
          t: asind(b * sind(C) / d)
        prompt: |
          In still air, a drone flies @{a} km on a bearing of @{p}°, and then @{b} km on a bearing of @{q}°. Bearings run clockwise from north, from 0° to 360°. On what bearing must it fly to go straight back to its start?
        number:
          answer: p + t + 180
          decimals: 1
          tolerance: 0.2
          unit: °
          slips:
            - value: p + t
              why: That is the bearing from the start to the drone. The way home is opposite.
            - value: (p + q) / 2 + 180
              why: Averaging the bearings works only when the legs are equally long.
            - value: p - t + 180
              why: The drone turned clockwise, so the angle at the start adds to the first bearing.
        verify: near(answer, mod(atan2d(-a * sind(p) - b * sind(q), -a * cosd(p) - b * cosd(q)), 360))
        steps:
          - title: Find the length of the way home
            text: |
              A turn of @{q - p}° leaves @{C}° between the legs.
              $$d^2 = @{a^2 + b^2} - @{2 * a * b}\cos(@{C}^\circ)$$
              So $d \approx @{sig(d, 4)}$ km.
          - title: Find the triangle's angle at the start
            text: |
              It faces the shorter leg, so it is acute.
              $$\sin S = \frac{@{b}\sin(@{C}^\circ)}{@{sig(d, 4)}} \approx @{fix(sind(t), 3)}$$
              This gives $S \approx @{fix(t, 1)}^\circ$.
            figures:
              - alt: Two legs and a dashed way home form a triangle, with the angle S at the start.
                diagram: |
                  point B @{a}<@{90 - p} hidden
                  point C B+@{b}<@{90 - q} hidden
                  arrow 0,0 0,4 "N" gray
                  line 0,0 B blue arrow
                  line B C blue arrow
                  line C 0,0 "d" dashed below-right
                  angle C 0,0 B "S"
                  height 150
          - title: Find the drone's bearing from the start
            text: |
              It lies clockwise from the first leg, at $@{p} + @{fix(t, 1)} = @{fix(p + t, 1)}$ degrees.
          - title: Reverse the direction
            text: |
              The way back is half a turn from the way out.
              $$@{fix(p + t, 1)}^\circ + 180^\circ = @{fix(p + t + 180, 1)}^\circ$$
        takeaway: A triangle's angle becomes a bearing only when it is combined with a direction that you know.
