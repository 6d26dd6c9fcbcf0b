skills:
  - Convert between polar and rectangular coordinates
  - Recognize polar circles, roses and cardioids
  - Write a complex number in polar form
  - Multiply and divide in polar form
  - Find powers with De Moivre's theorem
  - Find the roots of a complex number
lessons:
  - id: polar-coordinates
    title: Polar Points and Curves
    cards:
      - title: A distance and a direction
        text: |
          The **polar coordinates** $(r, \theta)$ tell you to face the angle $\theta$ and go a distance $r$ from the origin. A negative $r$ means going backward.
          $$x = r\cos\theta \qquad y = r\sin\theta$$
          In the other direction, $r^2 = x^2 + y^2$ and $\tan\theta = y/x$. Arctangent only points to the right, so add 180° when $x$ is negative. The point $(-1, 1)$ has $r = \sqrt2$ and an angle of 135°.
        figures:
          - alt: A point is a distance r from the origin at angle θ. Its horizontal and vertical distances are x and y.
            diagram: |
              line -0.6,0 5,0 gray thin
              line 0,-0.6 0,3.3 gray thin
              polygon 0,0 4,0 4,2.8 "x" "y" "r" fill
              angle 4,0 0,0 4,2.8 "θ"
              point 4,2.8
              height 130
      - title: Three families of curves
        text: |
          | Equation | Curve |
          |---|---|
          | $r = a$ | Circle, radius $a$ |
          | $r = a\cos\theta$ | Circle, diameter $a$ |
          | $r = a(1 \pm \cos\theta)$ | Cardioid (heart) |
          | $r = a\cos n\theta$ | Rose |

          Here $a$ is positive. For whole $n \ge 2$, a rose has $n$ petals if $n$ is odd and $2n$ if it is even, each of length $a$. Using sine instead of cosine rotates a curve, so find where $r$ is greatest to see which way it points. Multiplying an equation by $r$ often helps convert it to $x$ and $y$.
    problems:
      - id: negative-radius
        title: A point with a negative radius
        skill: 1
        variants:
          - {r: 4, t: 120}
          - {r: 6, t: 210}
          - {r: 10, t: 330}
        let:
          X: -r * cosd(t)
          Y: -r * sind(t)
        prompt: |
          A point has polar coordinates $(-@{r}, @{t}^\circ)$. What are its rectangular coordinates, to two decimal places?
        choice:
          show: '$(@{fix(it[1], 2)}, @{fix(it[2], 2)})$'
          right: {value: '[X, Y]'}
          wrong:
            - value: '[-X, -Y]'
              why: That ignores the minus sign, which sends the point to the opposite side of the origin.
            - value: '[Y, X]'
              why: That uses the sine for $x$ and the cosine for $y$.
            - value: '[X, -Y]'
              why: That applies the minus sign to $x$ only, but $r$ multiplies both coordinates.
        verify: near(answer[1] + answer[2] * 1i, polar(r, t + 180))
        steps:
          - title: Predict where the point lies
            text: |
              Facing @{t}° and going backward is the same as going forward at @{mod(t + 180, 360)}°.
          - title: Find the horizontal coordinate
            text: |
              The formula $r\cos\theta$ handles the negative radius by itself.
              $$x = -@{r}\cos(@{t}^\circ) \approx @{fix(X, 2)}$$
          - title: Find the vertical coordinate
            text: |
              The two signs should agree with the predicted direction.
              $$y = -@{r}\sin(@{t}^\circ) \approx @{fix(Y, 2)}$$
        takeaway: A negative radius reflects a point through the origin, changing the signs of both coordinates.
      - id: name-four-curves
        title: Four polar equations
        skill: 2
        prompt: |
          Match each polar equation to its graph.
        match:
          - left: $r = 4\sin\theta$
            right: A circle
            why: Multiplying by $r$ gives $x^2 + y^2 = 4y$.
          - left: $r = 4 + 4\sin\theta$
            right: A cardioid
            why: The radius shrinks to zero just once in a turn and is never negative.
          - left: $r = 4\sin 2\theta$
            right: A rose with 4 petals
            why: The size of the radius peaks four times, in four different directions.
          - left: $r = 2\sin 4\theta$
            right: A rose with 8 petals
            why: Its four negative stretches draw new petals between the four positive ones.
        steps:
          - title: Separate the equations with a multiple angle
            text: |
              In those, the radius returns to zero many times in a turn, which draws petals.
          - title: Count their petals
            text: |
              With an even multiplier, the negative radii fill the gaps between the positive petals. So $2\theta$ gives 4 petals and $4\theta$ gives 8.
          - title: Tell the other two apart
            text: |
              A plain sine draws one circle through the origin. Adding an equal constant makes $r$ run from 0 to 8, which draws a heart with its notch at the origin.
        takeaway: The number multiplying the angle sets a rose's petal count, and the number in front sets its size.
      - id: equation-of-a-cardioid
        title: An equation for a heart-shaped curve
        skill: 2
        variants:
          - {t: 270, key: down, way: down, form: '$2 - 2\sin\theta$'}
          - {t: 180, key: left, way: left, form: '$2 - 2\cos\theta$'}
          - {t: 90, key: up, way: up, form: '$2 + 2\sin\theta$'}
        prompt: |
          Which polar equation has this graph?
        figures:
          - alt: A heart-shaped curve has its notch at the origin. Its farthest point is 4 units @{way} from there.
            plot: |
              x -5..5 "x" step=2
              y -5..5 "y" step=2
              polar 2 + 2*cos(t - @{t}*pi/180)
        choice:
          pick: key
          options:
            - id: right
              text: $r = 2 + 2\cos\theta$
              why: That is greatest at 0°, so it reaches farthest to the right.
            - id: up
              text: $r = 2 + 2\sin\theta$
              why: That is greatest at 90°, so it reaches farthest upward.
            - id: left
              text: $r = 2 - 2\cos\theta$
              why: That is greatest at 180°, so it reaches farthest to the left.
            - id: down
              text: $r = 2 - 2\sin\theta$
              why: That is greatest at 270°, so it reaches farthest downward.
        verify: 'near(1, answer == "right" ? cosd(t) : answer == "up" ? sind(t) : answer == "left" ? -cosd(t) : -sind(t))'
        steps:
          - title: Find the direction in which the curve reaches farthest
            text: |
              It is 4 units from the origin at @{t}°.
          - title: Find the term that is greatest there
            text: |
              At that angle, the @{t == 180 ? "cosine is −1" : t == 90 ? "sine is 1" : "sine is −1"}. So only @{form} equals 4.
          - title: Check the notch
            text: |
              In the opposite direction, @{mod(t + 180, 360)}°, that expression is zero, and the curve does meet the origin.
        takeaway: Test a polar equation at the four axis directions to see which way its graph points.
      - id: between-two-radar-contacts
        title: Halfway between two buoys
        skill: 1
        kind: chain
        variants:
          - {a: 8, p: 160, b: 4, q: 70}
          - {a: 9, p: 200, b: 5, q: 110}
          - {a: 6, p: 250, b: 10, q: 170}
        let:
          X: (a * cosd(p) + b * cosd(q)) / 2
          Y: (a * sind(p) + b * sind(q)) / 2
          t: atand(Y / X)
        prompt: |
          Two buoys have polar coordinates $P(@{a}, @{p}^\circ)$ and $Q(@{b}, @{q}^\circ)$. The midpoint of $PQ$ is $(r, \theta)$, with $r > 0$ and $0^\circ \le \theta < 360^\circ$. Find $\theta$.
        figures:
          - alt: P is @{a} from the origin at @{p} degrees, and Q is @{b} from it at @{q} degrees. A dashed segment joins them.
            diagram: |
              arrow 0,0 5,0 "0°" gray
              point O 0,0 below-right
              point P @{a}<@{p}
              point Q @{b}<@{q}
              line O P "@{a}" blue
              line O Q "@{b}" blue
              line P Q dashed
              height 150
        number:
          answer: t + 180
          decimals: 1
          tolerance: 0.2
          unit: °
          slips:
            - value: (p + q) / 2
              why: Averaging the angles works only when the two radii are equal.
            - value: mod(t, 360)
              why: That is the arctangent's direction, which points right. The midpoint has a negative $x$.
        verify: near(answer, q + atan2d(a * sind(p - q), b + a * cosd(p - q)))
        steps:
          - title: Change to coordinates that can be averaged
            text: |
              Multiply each radius by the cosine and the sine of its angle.
              $$\begin{aligned} P &\approx (@{fix(a * cosd(p), 3)},\ @{fix(a * sind(p), 3)}) \\ Q &\approx (@{fix(b * cosd(q), 3)},\ @{fix(b * sind(q), 3)}) \end{aligned}$$
          - title: Find the midpoint
            text: |
              Averaging each coordinate gives $x \approx @{fix(X, 3)}$ and $y \approx @{fix(Y, 3)}$.
          - title: Find an angle with that slope
            text: |
              The tangent of the angle is $y/x$.
              $$\arctan\left(\frac{@{fix(Y, 3)}}{@{fix(X, 3)}}\right) \approx @{fix(t, 1)}^\circ$$
          - title: Correct the quadrant
            text: |
              The midpoint is left of the origin, so add 180° to get @{fix(t + 180, 1)}°.
        takeaway: Add or average points in rectangular form, and convert back at the end.
      - id: circle-in-disguise
        title: The top of a polar curve
        skill: 2
        kind: chain
        variants:
          - {a: 6, b: -8}
          - {a: -10, b: 24}
          - {a: 16, b: -12}
        let:
          R: hypot(a, b) / 2
        prompt: |
          What is the greatest $y$-coordinate on this polar curve?
          $$r = @{a}\cos\theta @{signed(b)}\sin\theta$$
        number:
          answer: b / 2 + R
          slips:
            - value: 2 * R
              why: That is the greatest distance from the origin, which is not reached straight upward.
            - value: R - b / 2
              why: That reads the center's $y$-coordinate with the wrong sign.
            - value: R
              why: That is the radius, but the circle is not centered on the $x$-axis.
        verify: f(t) = (a * cos(t) + b * sin(t)) * sin(t); near(answer, f(argmax(f, 0, pi)))
        steps:
          - title: Create terms that convert to rectangular form
            text: |
              Multiplying by $r$ produces $r^2$, $r\cos\theta$ and $r\sin\theta$.
              $$x^2 + y^2 = @{a}x @{signed(b)}y$$
          - title: Complete both squares
            text: |
              Move the linear terms left, and add @{a^2 / 4} and @{b^2 / 4} to each side.
              $$@{factor(a / 2)}^2 + @{factor(b / 2, "y")}^2 = @{R^2}$$
          - title: Go to the top of the curve
            text: |
              It is a circle of radius @{R}, centered at $(@{a / 2}, @{b / 2})$. Its top is at $y = @{b / 2} + @{R} = @{b / 2 + R}$.
        takeaway: When the radius is a combination of the sine and cosine of the angle, the curve is a circle through the origin.
  - id: complex-numbers-in-polar-form
    title: Complex Numbers in Polar Form
    cards:
      - title: A number as an arrow
        text: |
          Plot $z = a + bi$ at the point $(a, b)$. Its distance $r$ from the origin is its **modulus**, and its angle $\theta$ is its **argument**.
          $$z = r(\cos\theta + i\sin\theta)$$
          This **polar form** is shortened to $r\operatorname{cis}\theta$. Find the modulus by Pythagoras, and use the point's quadrant to choose the argument. For example, $1 + i$ has modulus $\sqrt2$ and argument 45°.
        figures:
          - alt: An arrow of length r at angle θ from the real axis ends at a + bi.
            diagram: |
              arrow -0.5,0 5,0 "Re" gray
              arrow 0,-0.5 0,3.3 "Im" gray
              line 0,0 3.6,2.6 "r" blue arrow
              text 3.7,2.8 "a + bi" right
              angle 4,0 0,0 3.6,2.6 "θ"
              height 130
      - title: Multiplying stretches and turns
        text: |
          When you expand a product of two polar forms, the sum formulas for sine and cosine appear. The result is simple: **multiply the moduli and add the arguments**. So $2\operatorname{cis}10^\circ$ times $3\operatorname{cis}40^\circ$ is $6\operatorname{cis}50^\circ$.

          To divide, divide the moduli and subtract the arguments. Adding or removing 360° changes nothing. Multiplying by a number of modulus 1 just rotates a point about the origin.
    problems:
      - id: four-arguments
        title: The directions of four numbers
        skill: 3
        prompt: |
          Each number has modulus 2. Match it to its argument.
        match:
          - left: $-\sqrt3 + i$
            right: 150°
            why: It lies 30° above the negative real axis.
          - left: $\sqrt3 - i$
            right: 330°
            why: It lies 30° below the positive real axis.
          - left: $-1 + i\sqrt3$
            right: 120°
            why: It lies 60° above the negative real axis.
          - left: $-2i$
            right: 270°
            why: With no real part, it points straight down.
        verify: near(polar(2, 150), -sqrt(3) + 1i) and near(polar(2, 330), sqrt(3) - 1i) and near(polar(2, 120), -1 + sqrt(3) * 1i) and near(polar(2, 270), -2i)
        steps:
          - title: Plot each number before calculating
            text: |
              The two with a negative real part are in quadrant II. The number $\sqrt3 - i$ is in quadrant IV, and $-2i$ is on the downward axis, at 270°.
          - title: Find the reference angles
            text: |
              With a modulus of 2, an imaginary part of size 1 means 30°, and one of size $\sqrt3$ means 60°.
          - title: Measure from the positive real axis
            text: |
              Subtracting from 180° gives 150° and 120° in quadrant II. Subtracting from 360° gives 330° in quadrant IV.
        takeaway: Opposite numbers have the same ratio of parts, so only the quadrant tells their arguments apart.
      - id: polar-form-of-a-point
        title: A plotted number in polar form
        skill: 3
        variants:
          - {a: -3, b: -4}
          - {a: -12, b: 5}
          - {a: -8, b: -6}
        let:
          r: hypot(a, b)
          t: atand(b / a)
        prompt: |
          Write $z = @{a} @{signed(b)}i$ in polar form, with the angle to a tenth of a degree. Here $\operatorname{cis}\theta$ means $\cos\theta + i\sin\theta$.
        figures:
          - alt: An arrow runs from the origin to z at (@{a}, @{b}).
            plot: |
              x -14..6 "Re" step=4
              y -8..8 "Im" step=4
              axes equal
              arrow 0,0 @{a},@{b} "z" blue
        choice:
          show: '$@{it[1]}\operatorname{cis}@{fix(it[2], 1)}^\circ$'
          right: {value: '[r, 180 + t]'}
          wrong:
            - value: '[r, mod(t, 360)]'
              why: That is the arctangent's direction, which points to $-z$.
            - value: '[r^2, 180 + t]'
              why: That leaves the square root out of the modulus.
            - value: '[r, 180 - t]'
              why: That is on the other side of the real axis, so its imaginary part has the wrong sign.
        verify: near(polar(answer[1], answer[2]), a + b * 1i)
        steps:
          - title: Find the length of the arrow
            text: |
              Use the two real coordinates, leaving $i$ out.
              $$r = \sqrt{@{a}^2 + @{b}^2} = @{r}$$
          - title: Find its tilt from the real axis
            text: |
              The sizes of the two parts give the reference angle.
              $$\arctan\left(\frac{@{abs(b)}}{@{-a}}\right) \approx @{fix(abs(t), 1)}^\circ$$
          - title: Place that angle in the right quadrant
            text: |
              The arrow points left and @{b > 0 ? "up, so subtract it from" : "down, so add it to"} 180°. The argument is about @{fix(180 + t, 1)}°.
        takeaway: When the real part is negative, the argument is half a turn from the arctangent.
      - id: polar-quotient
        title: A quotient in polar form
        skill: 4
        variants:
          - {a: 12, p: 40, b: 3, q: 110}
          - {a: 10, p: 25, b: 2, q: 160}
          - {a: 18, p: 70, b: 6, q: 95}
        prompt: |
          Here $\operatorname{cis}\theta$ means $\cos\theta + i\sin\theta$. Find this quotient.
          $$\frac{@{a}\operatorname{cis}@{p}^\circ}{@{b}\operatorname{cis}@{q}^\circ}$$
        choice:
          show: '$@{it[1]}\operatorname{cis}@{it[2]}^\circ$'
          right: {value: '[a / b, 360 + p - q]'}
          wrong:
            - value: '[a / b, q - p]'
              why: That subtracts the top argument from the bottom one.
            - value: '[a / b, p + q]'
              why: Arguments add in a product. Dividing turns the other way.
            - value: '[a - b, 360 + p - q]'
              why: Only the arguments are subtracted. The moduli are divided.
        verify: near(polar(answer[1], answer[2]) * polar(b, q), polar(a, p))
        steps:
          - title: Undo the stretch
            text: |
              Multiplying by the denominator would scale lengths by @{b}, so the quotient's modulus is $@{a}/@{b} = @{a / b}$.
          - title: Undo the turn
            text: |
              Start at the numerator's argument and turn back.
              $$@{p}^\circ - @{q}^\circ = -@{q - p}^\circ$$
          - title: Name that direction with a positive angle
            text: |
              Adding a full turn gives @{360 + p - q}°, so the quotient is $@{a / b}\operatorname{cis}@{360 + p - q}^\circ$.
        takeaway: In a quotient, the argument is the top angle minus the bottom angle.
      - id: multiplier-between-two-points
        title: The turn from one number to another
        skill: 4
        kind: chain
        variants:
          - {a: 2, b: 2, c: -1, d: 1, p: 45, q: 150}
          - {a: -3, b: 3, c: 1, d: 1, p: 135, q: 30}
          - {a: 4, b: -4, c: -1, d: 1, p: 315, q: 150}
        prompt: |
          Find the argument of $w$, from 0° to 360°.
          $$(@{a} @{signed(b)}i)\,w = @{surd(3, c)} + i$$
        number:
          answer: mod(q - p, 360)
          unit: °
          slips:
            - value: mod(p - q, 360)
              why: That is the turn from the right side back to the bracket, which belongs to $1/w$.
            - value: mod(p + q, 360)
              why: That multiplies the two given numbers, but finding $w$ takes a division.
        verify: w = (c * sqrt(3) + d * 1i) / (a + b * 1i); near(polar(abs(w), answer), w)
        steps:
          - title: Find the direction of the known factor
            text: |
              Its two parts have equal sizes, so it lies on a diagonal. Their signs put it at @{p}°.
          - title: Find the direction of the product
            text: |
              Parts of size $\sqrt3$ and 1 give a reference angle of 30°. It points up and to the @{c > 0 ? "right" : "left"}, at @{q}°.
          - title: Find the turn that links them
            text: |
              Arguments add, so $w$ supplies $@{q} - @{p} = @{q - p}$ degrees. @{q > p ? "That is already in range, so its argument is" : "Adding a full turn gives"} @{mod(q - p, 360)}°.
        takeaway: The argument of a quotient is the angle from one arrow to the other.
      - id: third-vertex
        title: Completing an equilateral triangle
        skill: 4
        kind: chain
        variants:
          - {a: 6, b: 2}
          - {a: 4, b: 3}
          - {a: 8, b: 1}
        let:
          X: (a - b * sqrt(3)) / 2
        prompt: |
          An equilateral triangle in the complex plane has corners $0$, $z = @{a} @{term(b, "i")}$ and $w$, in counterclockwise order. What is the real part of $w$?
        figures:
          - alt: An equilateral triangle has one corner at the origin and one at z. The corner w is counterclockwise from z.
            diagram: |
              arrow -2,0 @{a + 1.5},0 "Re" gray
              point 0,0 "0" below
              point @{a},@{b} "z" above-right
              point @{hypot(a, b)}<@{atand(b / a) + 60} "w" above
              polygon 0,0 @{a},@{b} @{hypot(a, b)}<@{atand(b / a) + 60} fill
              height 160
        number:
          answer: X
          decimals: 2
          slips:
            - value: (a + b * sqrt(3)) / 2
              why: That comes from turning clockwise, or from taking $i^2$ as 1.
            - value: hypot(a, b) / 2
              why: That puts $w$ at 60° from the real axis instead of 60° from $z$.
        verify: near(answer, hypot(a, b) * cosd(atan2d(b, a) + 60))
        steps:
          - title: Describe the move from one corner to the next
            text: |
              Both corners are equally far from 0, with 60° between them. So $w$ is $z$ rotated 60° counterclockwise.
          - title: Write that rotation as a multiplication
            text: |
              Use the number with modulus 1 and argument 60°.
              $$w = (@{a} @{term(b, "i")})\left(\frac12 + \frac{\sqrt3}{2}i\right)$$
          - title: Collect the real terms
            text: |
              They come from the two real parts and from the two imaginary parts, since $i^2 = -1$.
              $$@{a / 2} - @{surd(3, b / 2)} \approx @{fix(X, 2)}$$
        takeaway: To rotate a point about the origin, multiply by a complex number of modulus 1.
  - id: powers-and-roots
    title: Powers and Roots
    cards:
      - title: De Moivre's theorem
        text: |
          Write $\operatorname{cis}\theta$ for $\cos\theta + i\sin\theta$. Each multiplication by $r\operatorname{cis}\theta$ stretches by $r$ and turns by $\theta$, so doing it $n$ times gives
          $$(r\operatorname{cis}\theta)^n = r^n\operatorname{cis}(n\theta)$$
          Convert a number to polar form before raising it to a high power. The cube of $2\operatorname{cis}30^\circ$ has modulus 8 and argument 90°, so it is $8i$. A power is real when its argument is a multiple of 180°.
      - title: Roots are evenly spaced
        text: |
          A nonzero number $R\operatorname{cis}\phi$ has exactly $n$ different $n$th roots. All have modulus $\sqrt[n]{R}$, and their arguments are
          $$\frac{\phi + 360^\circ k}{n}$$
          for $k$ from 0 to $n - 1$. The extra turns vanish when a root is raised to the power $n$. So find one root, and step around the circle by $360^\circ/n$. The cube roots of 1 lie at 0°, 120° and 240°.
        figures:
          - alt: The three cube roots of 1 form an equilateral triangle on the unit circle.
            diagram: |
              line -3.5,0 3.5,0 gray thin
              line 0,-3.5 0,3.5 gray thin
              circle 0,0 3 gray
              polygon 3<0 3<120 3<240 dashed blue
              point 3<0 "0°" above-right
              point 3<120 "120°" above-left
              point 3<240 "240°" below-left
              height 150
    problems:
      - id: power-in-polar-form
        title: A power in polar form
        skill: 5
        variants:
          - {r: 2, t: 100, n: 5}
          - {r: 3, t: 110, n: 4}
          - {r: 5, t: 140, n: 3}
        let:
          q: mod(n * t, 360)
        prompt: |
          Here $\operatorname{cis}\theta$ means $\cos\theta + i\sin\theta$. What is $(@{r}\operatorname{cis}@{t}^\circ)^@{n}$?
        choice:
          show: '$@{it[1]}\operatorname{cis}@{it[2]}^\circ$'
          right: {value: '[r^n, q]'}
          wrong:
            - value: '[r * n, q]'
              why: The argument is multiplied by @{n}, but the modulus is raised to that power.
            - value: '[r^n, t]'
              why: Each multiplication turns the number as well as stretching it.
            - value: '[r, q]'
              why: The exponent applies to the modulus too.
        verify: near(polar(answer[1], answer[2]), iterate(f(z) = z * polar(r, t), 1, n))
        steps:
          - title: Combine the stretches
            text: |
              Each of the @{n} factors multiplies the length by @{r}, giving $@{r}^@{n} = @{r^n}$.
          - title: Combine the turns
            text: |
              Each factor adds @{t}°, for a total of $@{n} \times @{t} = @{n * t}$ degrees.
          - title: Remove the full turn
            text: |
              Taking away 360° leaves the same direction, so the power is $@{r^n}\operatorname{cis}@{q}^\circ$.
        takeaway: A power raises the modulus but multiplies the argument.
      - id: root-in-a-quadrant
        title: The root in a given quadrant
        skill: 6
        variants:
          - {n: 4, t: 100, R: 81}
          - {n: 5, t: 300, R: 32}
          - {n: 3, t: 60, R: 64}
        let:
          s: 360 / n
        prompt: |
          Exactly one solution of this equation lies in quadrant III. What is its argument, from 0° to 360°?
          $$z^@{n} = @{R}(\cos @{t}^\circ + i\sin @{t}^\circ)$$
        number:
          answer: t / n + 2 * s
          unit: °
          slips:
            - value: t / n
              why: That is the root in quadrant I.
            - value: 2 * s
              why: That steps around from 0° instead of from the first root.
        verify: answer > 180 and answer < 270 and near(polar(1, answer)^n, polar(1, t))
        steps:
          - title: Find the argument of one root
            text: |
              Raising to the power @{n} multiplies an argument by @{n}, so $@{t}/@{n} = @{t / n}$ degrees works.
          - title: Find the spacing of the roots
            text: |
              Turning a root by $360/@{n} = @{s}$ degrees turns its power by one full turn, which changes nothing.
          - title: Step around to the quadrant
            text: |
              In degrees, the arguments are @{t / n + s * (0:(n - 1))}. Only @{t / n + 2 * s}° lies between 180° and 270°.
        takeaway: Divide the argument to get one root, and add equal parts of a turn to get the rest.
      - id: high-power-of-a-binomial
        title: A high power without expanding
        skill: 5
        kind: chain
        variants:
          - {n: 7}
          - {n: 9}
          - {n: 11}
        let:
          q: mod(150 * n, 360)
          s: round(sind(q), 6)
        prompt: |
          Written as $a + bi$ with $a$ and $b$ real, what is $b$ for this power?
          $$(-\sqrt3 + i)^@{n}$$
        number:
          answer: 2^n * s
          slips:
            - value: -2^n * s
              why: That uses the arctangent's angle of −30°, but the base is in quadrant II.
            - value: 2 * n * s
              why: That multiplies the modulus by @{n} instead of raising it to that power.
        verify: near(answer, im(iterate(f(z) = z * (-sqrt(3) + 1i), 1, n)))
        steps:
          - title: Put the base in polar form
            text: |
              Its modulus is $\sqrt{3 + 1} = 2$. It lies 30° above the negative real axis, at 150°.
          - title: Apply De Moivre's theorem
            text: |
              The power has modulus $2^@{n} = @{2^n}$ and argument $@{n} \times 150 = @{150 * n}$ degrees.
          - title: Reduce the argument
            text: |
              Removing @{floor(150 * n / 360)} full turns leaves @{q}°.
          - title: Read off the vertical part
            text: |
              It is the modulus times the sine.
              $$b = @{2^n}\sin(@{q}^\circ) = @{2^n * s}$$
        takeaway: For a high power, go to polar form, raise it there, and convert back.
      - id: another-fourth-root
        title: One root from another
        skill: 6
        kind: chain
        variants:
          - {a: 3, b: 2}
          - {a: 2, b: 5}
          - {a: 4, b: 3}
        prompt: |
          One fourth root of a complex number $w$ is $@{a} + @{b}i$. Which of these is also a fourth root of $w$?
        choice:
          show: '$@{it[1]} @{signed(it[2])}i$'
          right: {value: '[-b, a]'}
          wrong:
            - value: '[a, -b]'
              why: A root's conjugate is another root only when $w$ is real, and this $w$ is not.
            - value: '[-a, b]'
              why: That reflects the root across the imaginary axis instead of rotating it.
            - value: '[b, a]'
              why: Swapping the parts is a reflection. A quarter turn also changes one sign.
        verify: near((answer[1] + answer[2] * 1i)^4, (a + b * 1i)^4)
        steps:
          - title: Recall how the roots are arranged
            text: |
              The four roots share a modulus and are 90° apart, so there is no need to find $w$.
          - title: Turn the known root by that angle
            text: |
              A quarter turn is a multiplication by $i$.
              $$i(@{a} + @{b}i) = -@{b} + @{a}i$$
            figures:
              - alt: The known root and the new root are neighboring corners of a square centered at the origin.
                diagram: |
                  line -6,0 6,0 gray thin
                  line 0,-6 0,6 gray thin
                  polygon @{a},@{b} @{-b},@{a} @{-a},@{-b} @{b},@{-a} dashed blue
                  point @{a},@{b} "known" above-right
                  point @{-b},@{a} "new" above-left
                  height 150
          - title: Confirm that its fourth power is unchanged
            text: |
              The extra factor contributes $i^4 = 1$. Two more quarter turns give the remaining roots, $-@{a} - @{b}i$ and $@{b} - @{a}i$.
        takeaway: The roots of one number are rotations of each other.
      - id: first-negative-real-power
        title: The first power on the negative axis
        skill: 5
        kind: chain
        variants:
          - {t: 100}
          - {t: 84}
          - {t: 75}
        let:
          g: gcd(t, 180)
          n: 180 / g
        prompt: |
          Let $z = \cos @{t}^\circ + i\sin @{t}^\circ$. What is the smallest positive integer $n$ for which $z^n$ is a **negative** real number?
        number:
          answer: n
          slips:
            - value: 2 * n
              why: That is the first power to land on the positive real axis.
            - value: 180 / t
              why: That is not an integer. The powers step over 180° and must come around again.
        verify: near(polar(1, t)^answer, -1) and answer == floor(answer) and countOf(f(k) = near(polar(1, t)^k, -1), 1, floor(answer)) == 1
        steps:
          - title: Turn the condition into one on the argument
            text: |
              The power has argument $@{t}n$ degrees. It points along the negative real axis when that is 180° times an odd number $m$.
          - title: Reduce the equation
            text: |
              Divide both sides of $@{t}n = 180m$ by @{g}.
              $$@{t / g}n = @{n}m$$
          - title: Find the smallest solution and test it
            text: |
              Since @{t / g} and @{n} share no factor, $n$ is a multiple of @{n}. Taking $n = @{n}$ gives $m = @{t / g}$, which is odd as required.
        takeaway: Questions about where a power lands are questions about multiples of its argument.
