skills:
  - Find the unit circle points of the special angles
  - Tell the quadrant from the signs of the ratios
  - Find the reference angle of any rotation
  - Find exact values in any quadrant
  - Find the ratios from a point on the terminal side
  - Use periods and symmetry for negative and large angles
lessons:
  - id: points-on-a-circle
    title: Points on a Circle
    cards:
      - title: Cosine across, sine up
        text: |
          The **unit circle** has radius 1 and its center at the origin. Start at $(1, 0)$ and turn counterclockwise through $\theta$. The point that you reach is $(\cos\theta, \sin\theta)$, and the distance traveled is $\theta$ in radians.

          This defines sine and cosine for every angle. Points in other quadrants are mirror images of those in the first, so only their signs change.
        figures:
          - alt: A radius of length 1 at angle θ is the hypotenuse of a triangle with base cos θ and height sin θ.
            diagram: |
              arc 0,0 4 -10..110 gray
              line -1.5,0 4.6,0 gray thin
              line 0,-0.7 0,4.5 gray thin
              polygon 0,0 4*cos(55deg),0 4<55 "cos θ" "sin θ" "1" fill
              angle 4,0 0,0 4<55 "θ"
              point 4<55
              height 180
      - title: Three points to know
        text: |
          Half of an equilateral triangle and half of a square give these values.

          | Angle | Radians | cos | sin |
          |---|---|---|---|
          | 30° | $\pi/6$ | $\sqrt3/2$ | $1/2$ |
          | 45° | $\pi/4$ | $\sqrt2/2$ | $\sqrt2/2$ |
          | 60° | $\pi/3$ | $1/2$ | $\sqrt3/2$ |

          To keep them apart, picture the point. Close to the horizontal axis, it is far across and only a little way up.
      - title: Any point on the ray will do
        text: |
          If the terminal side passes through $(x, y)$, let $r = \sqrt{x^2 + y^2}$, which is always positive. Dividing by $r$ scales the point onto the unit circle.
          $$\cos\theta = \frac{x}{r} \qquad \sin\theta = \frac{y}{r}$$
          The tangent is the slope $y/x$. Secant, cosecant and cotangent are the reciprocals of cosine, sine and tangent. For $(3, -4)$, we get $r = 5$, a cosine of $3/5$ and a sine of $-4/5$.
    problems:
      - id: four-special-points
        title: Four points on the unit circle
        skill: 1
        prompt: |
          Match each angle in standard position to its point on the unit circle.
        match:
          - left: $\frac{2\pi}{3}$
            right: $\left(-\frac12, \frac{\sqrt3}{2}\right)$
            why: At 120°, the point is high up and a little to the left.
          - left: $\frac{5\pi}{6}$
            right: $\left(-\frac{\sqrt3}{2}, \frac12\right)$
            why: At 150°, the point is far to the left and a little way up.
          - left: $\frac{5\pi}{3}$
            right: $\left(\frac12, -\frac{\sqrt3}{2}\right)$
            why: At 300°, the point is low down and a little to the right.
          - left: $\frac{11\pi}{6}$
            right: $\left(\frac{\sqrt3}{2}, -\frac12\right)$
            why: At 330°, the point is far to the right and a little way down.
        verify: near(cos(2 * pi / 3), -0.5) and near(sin(5 * pi / 6), 0.5) and near(cos(5 * pi / 3), 0.5) and near(sin(11 * pi / 6), -0.5)
        steps:
          - title: Find each angle's quadrant
            text: |
              Both $2\pi/3$ and $5\pi/6$ are up and to the left. Both $5\pi/3$ and $11\pi/6$ are down and to the right.
          - title: Pick out the angles near the horizontal
            text: |
              The angles $5\pi/6$ and $11\pi/6$ are 30° from the $x$-axis, so their $x$-coordinates have the larger size, $\sqrt3/2$.
          - title: Swap the sizes for the steep angles
            text: |
              The other two are 60° from the $x$-axis, so their $x$-coordinates have size $1/2$.
        takeaway: The quadrant gives a point's signs, and its steepness tells which coordinate is larger.
      - id: secant-from-a-point
        title: A ratio from a point
        skill: 5
        variants:
          - {a: -5, b: 12}
          - {a: -15, b: -8}
          - {a: -12, b: 9}
        let:
          r: hypot(a, b)
        prompt: |
          The terminal side of $\theta$, in standard position, passes through $P(@{a}, @{b})$. What is $\sec\theta$?
        figures:
          - alt: A segment runs from the origin to P at (@{a}, @{b}).
            plot: |
              x -20..10 "x" step=5
              y -10..15 "y" step=5
              axes equal
              line 0,0 @{a},@{b} blue
              point @{a},@{b} "P"
        choice:
          show: '$@{frac(it)}$'
          right: {value: r / a}
          wrong:
            - value: -r / a
              why: That drops the sign of $x$. The point is left of the origin, while $r$ is positive.
            - value: a / r
              why: That is the cosine, and the secant is its reciprocal.
            - value: r / b
              why: That divides by $y$, which gives the cosecant.
        verify: near(answer, sec(atan2(b, a)))
        steps:
          - title: Find the point's distance from the origin
            text: |
              A distance is positive in every quadrant.
              $$r = \sqrt{@{a}^2 + @{b}^2} = @{r}$$
          - title: Scale the point onto the unit circle
            text: |
              Dividing $x$ by $r$ gives $\cos\theta = @{frac(a, r)}$.
          - title: Take the reciprocal
            text: |
              Turning a fraction over keeps its sign, so $\sec\theta = @{frac(r, a)}$.
        takeaway: The coordinates carry the signs, and the distance from the origin is always positive.
      - id: walk-around-a-track
        title: A walk around a circle
        skill: 1
        kind: chain
        variants:
          - {r: 6, k: 7}
          - {r: 12, k: 10}
          - {r: 18, k: 33}
        let:
          a: 180 * k / r
          s: round(sind(a), 6)
        prompt: |
          A robot starts at $(@{r}, 0)$ and travels a distance of $@{k}\pi$ counterclockwise around a circle centered at the origin. What is its final $y$-coordinate?
        figures:
          - alt: A circle is centered at the origin. An arrow leaves the start at (@{r}, 0), going counterclockwise.
            diagram: |
              line -3.6,0 3.6,0 gray thin
              line 0,-3.6 0,3.6 gray thin
              circle 0,0 3
              arc 0,0 3 0..50 arrow thick orange
              point 3,0 "(@{r}, 0)" below-right
              height 140
        number:
          answer: r * s
          slips:
            - value: s
              why: That is the height on the unit circle. This circle is @{r} times as large.
            - value: -r * s
              why: That is where a clockwise trip would end.
        verify: near(answer, ode(f(t, p) = [-p[2] / r, p[1] / r], 0, [r, 0], k * pi)[2], 0.0001)
        steps:
          - title: Turn the distance into an angle
            text: |
              An angle in radians is arc length over radius.
              $$\theta = \frac{@{k}\pi}{@{r}}$$
              That is @{a}°.
          - title: Find the height on the unit circle
            text: |
              The terminal side is 30° @{s > 0 ? "above" : "below"} the $x$-axis, so the sine is $@{frac(s)}$.
          - title: Scale up to the real circle
            text: |
              Every coordinate is multiplied by the radius.
              $$y = @{r} \times @{par(s)} = @{r * s}$$
        takeaway: On any circle about the origin, the coordinates are the radius times the cosine and the sine.
      - id: terminal-side-on-a-line
        title: A terminal side along a line
        skill: 5
        kind: chain
        variants:
          - {a: 2, b: 3}
          - {a: 5, b: 2}
          - {a: 3, b: 7}
        let:
          n: a^2 + b^2
        prompt: |
          An angle $\theta$ is in standard position. Its terminal side is the part of the line $@{a}x + @{b}y = 0$ with $y \ge 0$. What is $\cos\theta$?
        number:
          answer: -b / sqrt(n)
          decimals: 3
          slips:
            - value: b / sqrt(n)
              why: That uses the half of the line below the $x$-axis.
            - value: -a / sqrt(n)
              why: That uses the point $(-@{a}, @{b})$, which is not on the line.
        verify: near(a * answer, -b * sqrt(1 - answer^2))
        steps:
          - title: Find a convenient point on the correct half
            text: |
              Choose the positive value $y = @{a}$. Then $@{a}x + @{a * b} = 0$, so $x = -@{b}$.
          - title: Find how far out that point is
            text: |
              Any other point on the ray would scale $x$ and $r$ alike.
              $$r = \sqrt{@{b}^2 + @{a}^2} = \sqrt{@{n}}$$
          - title: Form the cosine
            text: |
              It is $x/r$, and it is negative because the ray leans left.
              $$\cos\theta = \frac{-@{b}}{\sqrt{@{n}}} \approx @{fix(-b / sqrt(n), 3)}$$
        takeaway: A line through the origin holds two terminal sides, so pick your point on the right one.
      - id: triangle-of-special-points
        title: A triangle inside a circle
        skill: 1
        kind: chain
        variants:
          - {r: 4}
          - {r: 6}
          - {r: 10}
        let:
          h: r / 2
          k: h^2
        prompt: |
          A circle of radius @{r} is centered at the origin. Points $P$, $Q$ and $R$ lie on it at the angles $\pi/6$, $5\pi/6$ and $4\pi/3$. What is the exact area of triangle $PQR$?
        figures:
          - alt: On a circle, P is at 30 degrees, Q is at 150 degrees and R is at 240 degrees.
            diagram: |
              line -3.6,0 3.6,0 gray thin
              line 0,-3.6 0,3.6 gray thin
              circle 0,0 3 gray
              point P 3<30 above-right
              point Q 3<150 above-left
              point R 3<240 below-left
              polygon P Q R fill
              height 170
        choice:
          show: '@{it}'
          right: {value: k * (3 + sqrt(3)), text: '$@{k}(3 + \sqrt3)$'}
          wrong:
            - value: k * (3 - sqrt(3))
              text: $@{k}(3 - \sqrt3)$
              why: That subtracts the two distances from the $x$-axis, but $R$ and the base are on opposite sides of it.
            - value: 2 * k * sqrt(3)
              text: $@{2 * k}\sqrt3$
              why: That puts $R$ at a height of −@{h}, which is its $x$-coordinate.
            - value: 2 * k * (3 + sqrt(3))
              text: $@{2 * k}(3 + \sqrt3)$
              why: That is base times height, without the half.
        verify: near(answer, r^2 * (sind(120) + sind(90) + sind(150)) / 2)
        steps:
          - title: Look for a side that is easy to measure
            text: |
              Multiply the unit circle's coordinates by @{r}. Both $P$ and $Q$ have height @{h}, with $x = \pm @{h}\sqrt3$. So $PQ$ is level and has length $@{r}\sqrt3$.
          - title: Measure down to the third point
            text: |
              The point $R$ is 60° below the negative $x$-axis, at $y = -@{h}\sqrt3$. Its distance from the base is
              $$@{h} + @{h}\sqrt3 = @{h}(1 + \sqrt3)$$
          - title: Take half of base times height
            text: |
              Multiplying the bracket by $\sqrt3$ gives $\sqrt3 + 3$.
              $$\begin{aligned} A &= @{h}\sqrt3 \times @{h}(1 + \sqrt3) \\ &= @{k}(3 + \sqrt3) \end{aligned}$$
        takeaway: Turning angles into coordinates lets you measure lengths by subtraction.
  - id: quadrants-and-reference-angles
    title: Quadrants and Reference Angles
    cards:
      - title: Signs follow the coordinates
        text: |
          The quadrants are numbered I to IV, counterclockwise from the upper right. Sine is a height, so it is positive in the top half. Cosine is positive in the right half. Tangent is their quotient, so it is positive where they agree in sign.

          A reciprocal has the same sign as the ratio that it comes from. An angle with a positive sine and a positive secant is in the top half and the right half, which is quadrant I.
        figures:
          - alt: All three ratios are positive in quadrant I, only sine in II, only tangent in III and only cosine in IV.
            diagram: |
              line -4,0 4,0 gray
              line 0,-2.4 0,2.4 gray
              text 2,1.2 "I" "all +"
              text -2,1.2 "II" "sin +"
              text -2,-1.2 "III" "tan +"
              text 2,-1.2 "IV" "cos +"
              height 130
      - title: The angle back to the horizontal
        text: |
          The **reference angle** is the acute angle between the terminal side and the $x$-axis, never the $y$-axis. It is always positive.

          First add or remove full turns. Then measure to the nearest of 0°, 180° and 360°, or in radians to the nearest multiple of $\pi$. For example, 460° is coterminal with 100°, which is 80° short of 180°. Its reference angle is 80°.
    problems:
      - id: quadrants-from-signs
        title: Two signs, one quadrant
        skill: 2
        prompt: |
          Match each pair of conditions to the quadrant of $\theta$.
        match:
          - left: $\sec\theta > 0$, $\cot\theta > 0$
            right: Quadrant I
            why: The point has a positive $x$, and $y$ has the same sign.
          - left: $\csc\theta > 0$, $\tan\theta < 0$
            right: Quadrant II
            why: The point has a positive $y$, and $x$ has the opposite sign.
          - left: $\cos\theta < 0$, $\tan\theta > 0$
            right: Quadrant III
            why: The point has a negative $x$, and $y$ has the same sign.
          - left: $\sin\theta < 0$, $\cot\theta < 0$
            right: Quadrant IV
            why: The point has a negative $y$, and $x$ has the opposite sign.
        steps:
          - title: Read one coordinate's sign directly
            text: |
              Cosine and secant have the sign of $x$. Sine and cosecant have the sign of $y$.
          - title: Use the quotient for the other coordinate
            text: |
              A positive tangent or cotangent means that $x$ and $y$ agree in sign, and a negative one means that they differ.
          - title: Place each pair of signs
            text: |
              Counterclockwise from quadrant I, the signs of $(x, y)$ are $(+, +)$, $(-, +)$, $(-, -)$ and $(+, -)$.
        takeaway: Translate each sign condition into a fact about the coordinates.
      - id: reference-of-a-negative-angle
        title: The reference angle of a clockwise turn
        skill: 3
        variants:
          - {a: 485}
          - {a: 562}
          - {a: 827}
        let:
          c: mod(-a, 360)
          r: abs(c - 180)
        prompt: |
          What is the reference angle of −@{a}°?
        number:
          answer: r
          unit: °
          slips:
            - value: 90 - r
              why: That measures to the $y$-axis. A reference angle is measured to the $x$-axis.
            - value: c
              why: That is a coterminal angle, but a reference angle is acute.
        verify: near(answer, acosd(abs(cosd(a))))
        steps:
          - title: Bring the angle into one positive turn
            text: |
              Full turns leave the terminal side in place.
              $$-@{a}^\circ + @{a + c}^\circ = @{c}^\circ$$
          - title: Find the nearer half of the horizontal axis
            text: |
              The angle is in quadrant @{c > 180 ? "III" : "II"}, so the nearer half is at 180°.
          - title: Measure the gap
            text: |
              Subtract the smaller from the larger.
              $$@{max(c, 180)}^\circ - @{min(c, 180)}^\circ = @{r}^\circ$$
        takeaway: Remove full turns first, and then measure to the horizontal axis.
      - id: reference-without-pi
        title: A reference angle in plain radians
        skill: 3
        variants:
          - {t: 4}
          - {t: 5}
          - {t: 9}
        let:
          k: round(t / pi)
          r: abs(t - k * pi)
        prompt: |
          What is the reference angle of @{t} radians?
        number:
          answer: r
          decimals: 2
          unit: rad
          slips:
            - value: pi / 2 - r
              why: That is the gap to the nearest odd multiple of $\pi/2$, which lies on the $y$-axis.
            - value: pi - r
              why: That measures to the farther half of the $x$-axis, so it is not acute.
        verify: near(answer, asin(abs(sin(t))))
        steps:
          - title: Mark the horizontal directions as decimals
            text: |
              The terminal side lies on the $x$-axis at each multiple of $\pi$, which means about 3.142, 6.283 and 9.425.
          - title: Choose the nearest one
            text: |
              The angle @{t} is @{t > k * pi ? "past" : "short of"} $@{pifrac(k)}$ by less than a right angle, which is about 1.571.
          - title: Find the distance to it
            text: |
              A reference angle is positive on either side of the axis.
              $$|@{t} - @{fix(k * pi, 3)}| \approx @{fix(r, 2)}$$
        takeaway: In radians, a reference angle is the distance to the nearest multiple of pi.
      - id: angle-from-three-clues
        title: An angle from its clues
        skill: 3
        kind: chain
        variants:
          - {r: 35, lo: 360}
          - {r: 72, lo: 720}
          - {r: 18, lo: -360}
        prompt: |
          An angle $\theta$ between $@{lo}^\circ$ and $@{lo + 360}^\circ$ has a reference angle of @{r}°. Its tangent is positive and its cosecant is negative. Find $\theta$.
        number:
          answer: lo + 180 + r
          unit: °
          slips:
            - value: lo + 270 - r
              why: That measures the @{r}° from the $y$-axis.
            - value: lo + 360 - r
              why: That lies in quadrant IV, where the tangent is negative.
            - value: 180 + r
              why: That has the right terminal side, but it is outside the given range.
        verify: answer > lo and answer < lo + 360 and near(tand(answer), tand(r)) and sind(answer) < 0
        steps:
          - title: Use the signs to find the quadrant
            text: |
              A negative cosecant means a negative $y$. A positive tangent then makes $x$ negative too, so the quadrant is III.
          - title: Place the terminal side
            text: |
              Quadrant III begins at the negative $x$-axis, so go @{r}° past 180° to @{180 + r}°.
          - title: Shift into the given range
            text: |
              Whole turns change neither the signs nor the reference angle.
              $$@{180 + r} @{signed(lo)} = @{lo + 180 + r}$$
        takeaway: A quadrant and a reference angle fix the terminal side, and a range fixes the number of turns.
      - id: signs-of-half-and-double
        title: What is certain about related angles
        skill: 2
        kind: chain
        prompt: |
          An angle $\theta$ between 0° and 360° has $\sin\theta < 0$ and $\sec\theta > 0$. Which of these **must** be positive?
        choice:
          right: $\sin(\theta/2)$
          wrong:
            - text: $\cos(\theta/2)$
              why: Half the angle lies in quadrant II, so it does not keep the positive cosine of $\theta$.
            - text: $\cos(2\theta)$
              why: It can be positive, but at $\theta = 300^\circ$ it is $-1/2$.
            - text: $\tan(\theta + 180^\circ)$
              why: A half turn changes the signs of both coordinates, so the tangent stays negative.
        steps:
          - title: Turn the signs into a range of angles
            text: |
              The point is below the $x$-axis and to the right, so $270^\circ < \theta < 360^\circ$.
          - title: Halve the range
            text: |
              Half the angle lies between 135° and 180°. There the sine is always positive and the cosine is negative.
          - title: Test the other angles in the same way
            text: |
              The double lies between 540° and 720°, which spans quadrants III and IV, so its cosine can have either sign. Adding 180° lands in quadrant II, where the tangent is negative.
        takeaway: To find the sign for a half or double angle, transform the whole range of the angle.
  - id: exact-values-anywhere
    title: Exact Values Anywhere
    cards:
      - title: Size, then sign
        text: |
          The reference angle gives the **size** of a ratio, and the quadrant gives its **sign**. The angle 225° has reference angle 45° and lies in quadrant III, so its cosine is $-\sqrt2/2$.

          For the other ratios, divide or take reciprocals. The tangents of 30°, 45° and 60° are $\sqrt3/3$, 1 and $\sqrt3$. A ratio is undefined wherever its denominator is zero.
      - title: Turns and reflections
        text: |
          Each of these moves changes the point $(x, y)$ on the unit circle in a simple way.

          | New angle | New point |
          |---|---|
          | $\theta + 2\pi$ | $(x, y)$ |
          | $-\theta$ | $(x, -y)$ |
          | $\pi - \theta$ | $(-x, y)$ |
          | $\theta + \pi$ | $(-x, -y)$ |

          So sine and cosine repeat every $2\pi$, while tangent repeats every $\pi$. Cosine is **even**, since negating the angle leaves it alone. Sine and tangent are **odd**, since negating the angle negates them.
    problems:
      - id: exact-tangent
        title: An exact tangent
        skill: 4
        variants:
          - {a: 150, r: 30, Q: II}
          - {a: 240, r: 60, Q: III}
          - {a: 300, r: 60, Q: IV}
        let:
          k: round(3 * tand(a) / sqrt(3)) / 3
        prompt: |
          What is the exact value of $\tan @{pifrac(a, 180)}$?
        choice:
          show: '$@{surd(3, it)}$'
          right: {value: k}
          wrong:
            - value: -k
              why: 'The size is right, but the tangent is @{k > 0 ? "positive" : "negative"} in quadrant @{Q}.'
            - value: 1 / (3 * k)
              why: That divides the cosine by the sine, which gives the cotangent.
            - value: -1 / (3 * k)
              why: That is the tangent of an angle a quarter turn away. Only half turns keep a tangent the same.
        verify: near(answer * sqrt(3) * cosd(a), sind(a))
        steps:
          - title: Locate the terminal side
            text: |
              The angle is @{a}°, which lies in quadrant @{Q}, @{r}° from the $x$-axis.
          - title: Get the size from the reference angle
            text: |
              Divide its sine by its cosine.
              $$\tan(@{r}^\circ) = @{surd(3, abs(k))}$$
          - title: Get the sign from the quadrant
            text: |
              There $x$ and $y$ have @{k > 0 ? "the same sign" : "opposite signs"}, so the tangent is $@{surd(3, k)}$.
        takeaway: Find the size from the reference angle and the sign from the quadrant, as separate steps.
      - id: large-negative-cosecant
        title: Many turns backward
        skill: 6
        variants:
          - {n: 29, d: 6}
          - {n: 43, d: 6}
          - {n: 15, d: 2}
        let:
          m: mod(n, 2 * d)
          s: round(sin(m * pi / d), 6)
        prompt: |
          Find the exact value.
          $$\csc\left(-@{pifrac(n, d)}\right)$$
        number:
          answer: -1 / s
          slips:
            - value: 1 / s
              why: That ignores the minus sign, as you may for cosine. Sine and cosecant are odd.
        verify: near(answer, csc(-n * pi / d))
        steps:
          - title: Deal with the minus sign
            text: |
              Reversing the turn flips the point's height. So find the cosecant of the positive angle, and negate it at the end.
          - title: Remove full turns
            text: |
              Only even multiples of $\pi$ can be dropped.
              $$@{pifrac(n, d)} - @{pifrac(n - m, d)} = @{pifrac(m, d)}$$
          - title: Evaluate and restore the sign
            text: |
              The sine of $@{pifrac(m, d)}$ is $@{frac(s)}$, so its cosecant is $@{1 / s}$. Negating gives $@{-1 / s}$.
        takeaway: Use symmetry to remove a minus sign and the period to remove whole turns.
      - id: rank-exact-values
        title: Ranking four exact values
        skill: 4
        kind: chain
        prompt: |
          Without a calculator, order these from least to greatest.
        order:
          - text: $\sec\frac{4\pi}{3}$
            why: The cosine there is $-1/2$, so the secant is −2.
          - text: $\tan\frac{3\pi}{4}$
            why: The coordinates there are opposites, so the tangent is −1.
          - text: $\sin\frac{5\pi}{3}$
            why: It is $-\sqrt3/2$, or about −0.87.
          - text: $\cos\frac{2\pi}{3}$
            why: It is $-1/2$, the closest of the four to zero.
        verify: sec(4 * pi / 3) < tan(3 * pi / 4) and tan(3 * pi / 4) < sin(5 * pi / 3) and sin(5 * pi / 3) < cos(2 * pi / 3)
        steps:
          - title: Find each sign
            text: |
              Secant is negative in quadrant III, tangent and cosine in II, and sine in IV. All four values are negative.
          - title: Find each size
            text: |
              At the reference angle $\pi/3$, the secant is 2, the sine is $\sqrt3/2$ and the cosine is $1/2$. At $\pi/4$, the tangent is 1.
          - title: Put the largest size first
            text: |
              Among negative numbers, that is the least.
              $$-2 < -1 < -\frac{\sqrt3}{2} < -\frac12$$
        takeaway: Sines and cosines stay between −1 and 1, while their reciprocals never fall strictly inside that range.
      - id: three-related-sines
        title: Three related sines
        skill: 6
        kind: chain
        variants:
          - {s: 0.3, a: 2, b: 7}
          - {s: 0.4, a: 5, b: 2}
          - {s: 0.7, a: 3, b: 6}
        prompt: |
          Given that $\sin t = @{s}$, evaluate this expression.
          $$\begin{aligned} &@{a}\sin(-t) + @{b}\sin(\pi - t) \\ &\quad + \sin(t + 5\pi) \end{aligned}$$
        number:
          answer: (b - a - 1) * s
          slips:
            - value: (b - a + 1) * s
              why: That treats $5\pi$ as whole turns, but a half turn is left over.
            - value: (-b - a - 1) * s
              why: That negates the sine at $\pi - t$. Reflecting across the $y$-axis keeps the height.
            - value: (b + a - 1) * s
              why: That treats sine as even. Negating the angle negates the sine.
        verify: t = asin(s); near(answer, a * sin(-t) + b * sin(pi - t) + sin(t + 5 * pi))
        steps:
          - title: Picture the two reflections
            text: |
              The angle $-t$ mirrors the point across the $x$-axis, so its sine is −@{s}. The angle $\pi - t$ mirrors it across the $y$-axis, so its sine is still @{s}.
          - title: Split the rotation into turns
            text: |
              Adding $5\pi$ makes two full turns and a half turn. The point ends up opposite its start, with a sine of −@{s}.
          - title: Combine the three values
            text: |
              Each term is a multiple of the given sine.
              $$(-@{a} + @{b} - 1)(@{s}) = @{(b - a - 1) * s}$$
        takeaway: Follow the point around the circle, and you do not need to know the angle itself.
      - id: long-sum-of-cosines
        title: A long sum of cosines
        skill: 6
        kind: chain
        variants:
          - {N: 100}
          - {N: 75}
          - {N: 61}
        let:
          r: mod(N, 6)
          v: '[0.5, -0.5, -1, -0.5, 0.5, 1]'
          S: cumsum(v)[r]
        prompt: |
          The angles in this sum go up in steps of $\pi/3$. Find its exact value.
          $$\cos\frac{\pi}{3} + \cos\frac{2\pi}{3} + \dots + \cos\frac{@{N}\pi}{3}$$
        number:
          answer: S
          slips:
            - value: '0'
              why: Only complete groups of six cancel, and @{N} is not a multiple of 6.
        verify: near(answer, sumOf(f(k) = cos(k * pi / 3), 1, N))
        steps:
          - title: List the terms for one full turn
            text: |
              Six steps of $\pi/3$ make $2\pi$, after which the values repeat.
              $$\tfrac12,\ -\tfrac12,\ -1,\ -\tfrac12,\ \tfrac12,\ 1$$
          - title: Remove the complete turns
            text: |
              Those six values total zero. Since $@{N} = 6 \times @{(N - r) / 6} + @{r}$, that leaves @{plural(r, "term")}.
          - title: Total what is left
            text: |
              The leftover part starts the list again, and taking @{plural(r, "term")} from its start gives $@{S}$.
        takeaway: In a long periodic sum, total one period and then handle the leftover terms.
