skills:
  - Use a Pythagorean identity to find a value
  - Simplify expressions and verify identities
  - Use the sum and difference formulas
  - Use the double-angle formulas
  - Use a half-angle formula with the right sign
  - Trade products for sums and sums for products
lessons:
  - id: pythagorean-identities
    title: The Pythagorean Identities
    cards:
      - title: One circle, three identities
        text: |
          An **identity** is true wherever both of its sides are defined. The point $(\cos x, \sin x)$ is always on the unit circle, so
          $$\sin^2 x + \cos^2 x = 1$$
          Dividing by $\cos^2 x$ or by $\sin^2 x$ gives two more.
          $$\begin{aligned} \tan^2 x + 1 &= \sec^2 x \\ 1 + \cot^2 x &= \csc^2 x \end{aligned}$$
          They give only squares. If the sine is 0.6, the cosine is 0.8 or −0.8, and the quadrant decides which.
      - title: Turn one side into the other
        text: |
          To verify an identity, start from one side and rewrite it until it becomes the other. Useful moves are changing everything to sines and cosines, combining fractions and factoring. For example,
          $$\cot x\sec x = \frac{\cos x}{\sin x\cos x} = \csc x$$
          When you see $1 + \sin x$, try multiplying top and bottom by its **conjugate**, $1 - \sin x$. Their product is $\cos^2 x$, a single term.
    problems:
      - id: cosine-from-sine
        title: A cosine from a sine
        skill: 1
        variants:
          - {a: 2, c: 7, Q: II}
          - {a: -3, c: 8, Q: III}
          - {a: 4, c: 9, Q: II}
        let:
          n: c^2 - a^2
        prompt: |
          An angle in quadrant @{Q} has $\sin\theta = @{frac(a, c)}$. What is $\cos\theta$?
        choice:
          show: '$@{surd(it[1], it[2])}$'
          right: {value: '[n, -1 / c]'}
          wrong:
            - value: '[n, 1 / c]'
              why: That takes the positive root, but quadrant @{Q} is left of the $y$-axis.
            - value: '[1, -n / c^2]'
              why: That attaches the sign to $\cos^2\theta$ without taking the square root.
            - value: '[1, -(c - abs(a)) / c]'
              why: That makes the sizes of the sine and cosine total 1. It is their squares that do.
        verify: near(sqrt(answer[1]) * answer[2], cos(pi - asin(a / c)))
        steps:
          - title: Find the square of the cosine
            text: |
              The squares of the sine and cosine total 1.
              $$\cos^2\theta = 1 - @{frac(a^2, c^2)} = @{frac(n, c^2)}$$
          - title: List both square roots
            text: |
              Two points of the unit circle have this height, at $x = \pm @{surd(n, 1 / c)}$.
          - title: Let the quadrant choose
            text: |
              Quadrant @{Q} holds the one on the left, so the cosine is $@{surd(n, -1 / c)}$.
        takeaway: A Pythagorean identity gives the size of a ratio, and the quadrant gives its sign.
      - id: four-simplifications
        title: Expressions that shrink
        skill: 2
        prompt: |
          Match each expression to what it equals wherever it is defined.
        match:
          - left: $\tan x\csc x$
            right: $\sec x$
            why: The sines cancel, leaving one over the cosine.
          - left: $(1 - \cos^2 x)\csc x$
            right: $\sin x$
            why: The bracket is $\sin^2 x$, and one factor cancels.
          - left: $(\sec^2 x - 1)\cot x$
            right: $\tan x$
            why: The bracket is $\tan^2 x$, and the cotangent cancels one factor.
          - left: $\sec x - \sin x\tan x$
            right: $\cos x$
            why: Over the common denominator $\cos x$, the top is $\cos^2 x$.
        verify: sameFn("tan(x)*csc(x)", "sec(x)", 0.2, 1.3) and sameFn("(1 - cos(x)^2)*csc(x)", "sin(x)", 0.2, 1.3) and sameFn("(sec(x)^2 - 1)*cot(x)", "tan(x)", 0.2, 1.3) and sameFn("sec(x) - sin(x)*tan(x)", "cos(x)", 0.2, 1.3)
        steps:
          - title: Replace any bracket that is a single square
            text: |
              The Pythagorean identities turn the two brackets into $\sin^2 x$ and $\tan^2 x$. In each product, the reciprocal then cancels one factor.
          - title: Write the remaining product in sines and cosines
            text: |
              That shows what cancels.
              $$\frac{\sin x}{\cos x} \cdot \frac{1}{\sin x} = \sec x$$
          - title: Combine the difference into one fraction
            text: |
              Both of its terms have $\cos x$ underneath.
              $$\frac{1 - \sin^2 x}{\cos x} = \frac{\cos^2 x}{\cos x} = \cos x$$
        takeaway: When no identity is in sight, rewrite everything in sines and cosines.
      - id: conjugate-proof
        title: A proof with a conjugate
        skill: 2
        prompt: |
          For acute $x$, order these pieces into a chain from the left side of this identity to the right. Each must follow from the last in one move.
          $$\frac{\sin x}{1 - \cos x} = \csc x + \cot x$$
        order:
          - text: $= \frac{\sin x(1 + \cos x)}{1 - \cos^2 x}$
            why: This multiplies the top and bottom of the left side by the conjugate.
          - text: $= \frac{\sin x(1 + \cos x)}{\sin^2 x}$
            why: The Pythagorean identity replaces the difference of squares.
          - text: $= \frac{1 + \cos x}{\sin x}$
            why: A sine can cancel only once it is a factor of the denominator.
          - text: $= \frac{1}{\sin x} + \frac{\cos x}{\sin x}$
            why: Splitting the reduced fraction shows the cosecant and the cotangent.
        verify: sameFn("sin(x)/(1 - cos(x))", "csc(x) + cot(x)", 0.2, 1.4)
        steps:
          - title: Create a difference of squares underneath
            text: |
              A fraction cannot be split across its denominator. Multiply top and bottom by $1 + \cos x$, which makes the bottom $1 - \cos^2 x$.
          - title: Turn the denominator into one term
            text: |
              It equals $\sin^2 x$, so one sine cancels.
              $$\frac{\sin x(1 + \cos x)}{\sin^2 x} = \frac{1 + \cos x}{\sin x}$$
          - title: Split the numerator
            text: |
              The two pieces, $1/\sin x$ and $\cos x/\sin x$, are the cosecant and the cotangent.
        takeaway: A conjugate turns a two-term denominator into a single square.
      - id: product-from-a-difference
        title: A product from a difference
        skill: 1
        kind: chain
        variants:
          - {k: 0.6}
          - {k: 0.2}
          - {k: 0.5}
        prompt: |
          Given that $\sin\theta - \cos\theta = @{k}$, find $\sin\theta\cos\theta$.
        number:
          answer: (1 - k^2) / 2
          slips:
            - value: (k^2 - 1) / 2
              why: That gives the middle term a plus sign, as in the square of a sum.
            - value: 1 - k^2
              why: That is twice the product, since squaring makes two cross terms.
            - value: (1 - k) / 2
              why: That squares the left side of the equation but not the right.
        verify: t = root(f(z) = sin(z) - cos(z) - k, 0, 2); near(answer, sin(t) * cos(t))
        steps:
          - title: Find an operation that creates the product
            text: |
              Squaring a difference produces a cross term. The left side becomes
              $$\sin^2\theta - 2\sin\theta\cos\theta + \cos^2\theta$$
          - title: Replace the two squares
            text: |
              Together they make 1, and the right side is $@{k}^2$.
              $$1 - 2\sin\theta\cos\theta = @{k^2}$$
          - title: Isolate the product
            text: |
              We never need the angle itself.
              $$\frac{1 - @{k^2}}{2} = @{(1 - k^2) / 2}$$
        takeaway: Squaring a sum or difference of sine and cosine links it to their product.
      - id: secant-plus-tangent
        title: A sine from a sum of two ratios
        skill: 1
        kind: chain
        variants:
          - {k: 4}
          - {k: 5}
          - {k: 2.5}
        let:
          s: (k + 1 / k) / 2
          t: (k - 1 / k) / 2
        prompt: |
          Given that $\sec\theta + \tan\theta = @{k}$, find $\sin\theta$.
        number:
          answer: t / s
          decimals: 3
          slips:
            - value: 1 / s
              why: That is the reciprocal of the secant, which is the cosine.
            - value: t
              why: That is the tangent, which still has to be multiplied by the cosine.
        verify: q = asin(answer); near(sec(q) + tan(q), k)
        steps:
          - title: Factor an identity that holds both ratios
            text: |
              Since $\sec^2\theta - \tan^2\theta = 1$, their sum times their difference is 1.
              $$\sec\theta - \tan\theta = \frac{1}{@{k}} = @{1 / k}$$
          - title: Add the two equations
            text: |
              The tangents cancel, leaving $2\sec\theta = @{2 * s}$. So the secant is @{s}.
          - title: Subtract them
            text: |
              Now the secants cancel, leaving $2\tan\theta = @{2 * t}$. So the tangent is @{t}.
          - title: Build the sine from those two
            text: |
              It is the tangent times the cosine, so divide by the secant.
              $$\sin\theta = \frac{@{t}}{@{s}} \approx @{fix(t / s, 3)}$$
        takeaway: Secant plus tangent and secant minus tangent are reciprocals.
  - id: adding-and-doubling
    title: Adding and Doubling Angles
    cards:
      - title: Functions do not distribute
        text: |
          The sine of a sum is not the sum of the sines. Instead, $\sin(a + b)$ is
          $$\sin a\cos b + \cos a\sin b$$
          and $\cos(a + b)$ is
          $$\cos a\cos b - \sin a\sin b$$
          Dividing one by the other gives
          $$\tan(a + b) = \frac{\tan a + \tan b}{1 - \tan a\tan b}$$
          For $a - b$, reverse every plus and minus between the terms. To get an exact value, split the angle into special ones, such as 15° into 45° minus 30°.
      - title: Add an angle to itself
        text: |
          Putting the same angle into both places gives the **double-angle** formulas.
          $$\sin 2a = 2\sin a\cos a$$
          $$\begin{aligned} \cos 2a &= \cos^2 a - \sin^2 a \\ &= 2\cos^2 a - 1 \\ &= 1 - 2\sin^2 a \end{aligned}$$
          The last two forms come from the Pythagorean identity, so choose the one that uses what you know. If the cosine of an angle is 0.9, then the cosine of its double is $2(0.81) - 1 = 0.62$.
    problems:
      - id: double-cosine-from-sine
        title: The cosine of a doubled angle
        skill: 4
        variants:
          - {s: 0.3}
          - {s: -0.4}
          - {s: 0.85}
        prompt: |
          Given that $\sin\theta = @{s}$, find $\cos 2\theta$.
        number:
          answer: 1 - 2 * s^2
          slips:
            - value: 2 * s^2 - 1
              why: That puts the sine into the form that is meant for the cosine.
            - value: 1 - s^2
              why: That is $\cos^2\theta$. Squaring a cosine is not the same as doubling its angle.
        verify: near(answer, cos(2 * asin(s)))
        steps:
          - title: Write the double angle with the known ratio only
            text: |
              In $\cos^2\theta - \sin^2\theta$, replace the first term by $1 - \sin^2\theta$.
              $$\cos 2\theta = 1 - 2\sin^2\theta$$
          - title: Square before doubling
            text: |
              The square of the sine is @{s^2}.
              $$1 - 2(@{s^2}) = @{1 - 2 * s^2}$$
          - title: Ask whether the quadrant matters
            text: |
              The cosine of $\theta$ could have either sign, but only its square was used. Both cases give this answer.
        takeaway: The cosine of a double angle needs only one ratio and no quadrant.
      - id: exact-cosine-of-a-sum
        title: An exact value between special angles
        skill: 3
        variants:
          - {a: 60, u: -1, v: 1}
          - {a: 120, u: -1, v: -1}
          - {a: 300, u: 1, v: 1}
        prompt: |
          What is the exact value of $\cos @{a + 45}^\circ$?
        choice:
          show: '$\frac{@{lincomb(it, ["\sqrt{6}", "\sqrt{2}"])}}{4}$'
          right: {value: '[u, v]'}
          wrong:
            - value: '[-u, v]'
              why: That adds the product of the sines, which gives the cosine of @{a}° minus 45°.
            - value: '[-u, -v]'
              why: That subtracts the two products in the wrong order, so it has the wrong sign for the quadrant.
            - value: '[u, -v]'
              why: That gives the cosine of @{a}° the wrong sign.
        verify: near((answer[1] * sqrt(6) + answer[2] * sqrt(2)) / 4, cosd(a + 45))
        steps:
          - title: Split the angle into two that you know
            text: |
              Use @{a}° plus 45°. At @{a}°, the cosine is $@{frac(v, 2)}$ and the sine is $@{surd(3, -u / 2)}$.
          - title: Form the two products
            text: |
              Both ratios of 45° are $\sqrt2/2$. So the cosines multiply to $@{surd(2, v / 4)}$, and the sines multiply to $@{surd(6, -u / 4)}$.
          - title: Combine them with the right sign
            text: |
              For the cosine of a sum, the product of the sines is subtracted.
              $$\cos(@{a + 45}^\circ) = \frac{@{lincomb([u, v], ["\sqrt{6}", "\sqrt{2}"])}}{4}$$
          - title: Check against the unit circle
            text: |
              This is about $@{fix(cosd(a + 45), 2)}$, which suits a point @{a == 60 ? "just left of the top" : a == 120 ? "near the far left" : "near the far right"}.
        takeaway: In the cosine formulas, the sign between the products is opposite to the sign between the angles.
      - id: double-sine-from-tangent
        title: The sine of a doubled angle
        skill: 4
        kind: chain
        variants:
          - {a: 3, b: 4, c: 5}
          - {a: 12, b: 5, c: 13}
          - {a: 8, b: 15, c: 17}
        prompt: |
          An angle in quadrant II has $\tan\theta = -@{frac(a, b)}$. What is $\sin 2\theta$?
        choice:
          show: '$@{frac(it)}$'
          right: {value: -2 * a * b / c^2}
          wrong:
            - value: 2 * a * b / c^2
              why: That takes the cosine as positive, but it is negative in quadrant II.
            - value: 2 * a / c
              why: That doubles the sine instead of the angle.
            - value: -a * b / c^2
              why: That leaves out the factor of 2 in front of the product.
        verify: near(answer, sin(2 * atan2(a, -b)))
        steps:
          - title: Choose a point on the terminal side
            text: |
              In quadrant II it is $x$ that is negative, so use $(-@{b}, @{a})$. Its distance from the origin is $\sqrt{@{b}^2 + @{a}^2} = @{c}$.
          - title: Read the sine and cosine
            text: |
              Dividing by that distance gives $\sin\theta = @{frac(a, c)}$ and $\cos\theta = @{frac(-b, c)}$.
          - title: Double the angle
            text: |
              The formula is $2\sin\theta\cos\theta$.
              $$2 \cdot @{frac(a, c)} \cdot \left(@{frac(-b, c)}\right) = @{frac(-2 * a * b, c^2)}$$
        takeaway: The sine of a double angle needs both the sine and the cosine, with their signs.
      - id: sine-of-a-difference
        title: Two angles in different quadrants
        skill: 3
        kind: chain
        variants:
          - {p: 3, q: 4, r: 5, u: 5, v: 12, w: 13}
          - {p: 4, q: 3, r: 5, u: 15, v: 8, w: 17}
          - {p: 12, q: 5, r: 13, u: 4, v: 3, w: 5}
        let:
          d: r * w
        prompt: |
          Angle $a$ is in quadrant II, with $\sin a = @{frac(p, r)}$. Angle $b$ is in quadrant IV, with $\cos b = @{frac(u, w)}$. Find $\sin(a - b)$.
        choice:
          show: '$@{frac(it)}$'
          right: {value: (p * u - q * v) / d}
          wrong:
            - value: (p * u + q * v) / d
              why: That is $\sin(a + b)$, which also appears if just one of the quadrant signs is missed.
            - value: p / r + v / w
              why: That is $\sin a - \sin b$, but sine does not distribute over a difference.
            - value: (-q * u - p * v) / d
              why: That pairs cosine with cosine and sine with sine, which gives $\cos(a - b)$.
        verify: near(answer, sin(pi - asin(p / r) + acos(u / w)))
        steps:
          - title: See which values the formula still needs
            text: |
              The sine of a difference is
              $$\sin a\cos b - \cos a\sin b$$
              We lack both factors of the second product.
          - title: Find the missing cosine
            text: |
              It is negative in quadrant II.
              $$\cos a = -\sqrt{1 - @{frac(p^2, r^2)}} = @{frac(-q, r)}$$
          - title: Find the missing sine
            text: |
              It is negative in quadrant IV.
              $$\sin b = -\sqrt{1 - @{frac(u^2, w^2)}} = @{frac(-v, w)}$$
          - title: Subtract the products
            text: |
              The two negative factors make the second product positive.
              $$\frac{@{p * u}}{@{d}} - \frac{@{q * v}}{@{d}} = @{frac(p * u - q * v, d)}$$
        takeaway: Give each missing ratio its sign before putting it into a sum or difference formula.
      - id: slope-after-a-turn
        title: The slope of a rotated line
        skill: 3
        kind: chain
        variants:
          - {m: 3}
          - {m: 5}
          - {m: -4}
        prompt: |
          The line $y = @{m}x$ is rotated 45° counterclockwise about the origin. What is the exact slope of the new line?
        number:
          answer: (m + 1) / (1 - m)
          slips:
            - value: m + 1
              why: That adds the two tangents. Angles add under a rotation, but slopes do not.
            - value: (m - 1) / (1 + m)
              why: That subtracts 45°, which turns the line clockwise.
        verify: z = (1 + m * 1i) * polar(1, 45); near(answer, im(z) / re(z))
        steps:
          - title: Connect the slope to an angle
            text: |
              Slope is rise over run, so a line at angle $\theta$ to the $x$-axis has slope $\tan\theta$. Here $\tan\theta = @{m}$.
          - title: Write the tangent of the new angle
            text: |
              The rotation adds 45°, whose tangent is 1.
              $$\tan(\theta + 45^\circ) = \frac{\tan\theta + 1}{1 - \tan\theta}$$
          - title: Put in the old slope
            text: |
              @{m > 1 ? "The line turns past vertical, so expect a negative result" : "The line still falls, but less steeply"}.
              $$\frac{@{m} + 1}{1 @{signed(-m)}} = @{(m + 1) / (1 - m)}$$
        takeaway: Slopes are tangents, so rotating a line calls for the tangent of a sum.
  - id: halves-and-products
    title: Halves and Products
    cards:
      - title: Run the double angle backward
        text: |
          Solving the double-angle formulas for the squares gives the **half-angle** formulas.
          $$\sin\frac{a}{2} = \pm\sqrt{\frac{1 - \cos a}{2}}$$
          $$\cos\frac{a}{2} = \pm\sqrt{\frac{1 + \cos a}{2}}$$
          Only one sign is right, and it comes from the quadrant of the **half** angle. The cosine of 300° is $1/2$, but half of 300° lies in quadrant II, so its cosine is $-\sqrt{3/4}$. For a tangent, divide the sine by the cosine.
      - title: Products and sums
        text: |
          Adding or subtracting the expansions for $u + v$ and $u - v$ cancels one product and doubles the other. Write $A = u + v$ and $B = u - v$.

          | Sum | Product |
          |---|---|
          | $\sin A + \sin B$ | $2\sin u\cos v$ |
          | $\sin A - \sin B$ | $2\cos u\sin v$ |
          | $\cos A + \cos B$ | $2\cos u\cos v$ |
          | $\cos B - \cos A$ | $2\sin u\sin v$ |

          Going from left to right, $u$ is the average of the two angles and $v$ is half their difference. So $\sin 3x + \sin x$ is $2\sin 2x\cos x$.
    problems:
      - id: exact-half-angle
        title: An exact value with nested roots
        skill: 5
        variants:
          - {a: 225, s: 1, n: 2}
          - {a: 330, s: -1, n: 3}
          - {a: 315, s: -1, n: 2}
        prompt: |
          What is the exact value of $\cos @{a / 2}^\circ$?
        choice:
          show: '$@{coef(it[1])}\frac{\sqrt{2 @{term(it[2], n == 2 ? "\sqrt{2}" : "\sqrt{3}")}}}{2}$'
          right: {value: '[-1, -s]'}
          wrong:
            - value: '[1, -s]'
              why: The size is right, but @{a / 2}° is in quadrant II, where cosines are negative.
            - value: '[-1, s]'
              why: That subtracts the cosine of @{a}° under the root. The formula for a cosine adds it.
            - value: '[1, s]'
              why: That is the sine of @{a / 2}°.
        verify: near(answer[1] * sqrt(2 + answer[2] * sqrt(n)) / 2, cosd(a / 2))
        steps:
          - title: Double the angle to reach one that you know
            text: |
              The double is @{a}°, whose cosine is $@{surd(n, -s / 2)}$.
          - title: Find the square of the wanted value
            text: |
              Add 1 to that cosine and halve the result.
              $$\frac12\left(@{surd(n, -s / 2)} + 1\right) = \frac{2 @{term(-s, n == 2 ? "\sqrt{2}" : "\sqrt{3}")}}{4}$$
          - title: Take the root with the right sign
            text: |
              The angle @{a / 2}° is in quadrant II, so take the negative root.
              $$-\frac{\sqrt{2 @{term(-s, n == 2 ? "\sqrt{2}" : "\sqrt{3}")}}}{2} \approx @{fix(cosd(a / 2), 3)}$$
        takeaway: The whole angle supplies the sign inside the root, and the half angle supplies the sign outside.
      - id: product-of-two-sines
        title: A product of two sines
        skill: 6
        variants:
          - {a: 7, b: 3}
          - {a: 9, b: 5}
          - {a: 11, b: 3}
        prompt: |
          Which expression equals $2\sin(@{a}x)\sin(@{b}x)$ for every $x$?
        choice:
          show: '$\cos @{it[1]}x @{term(it[2], "\cos")} @{it[3]}x$'
          right: {value: '[a - b, -1, a + b]'}
          wrong:
            - value: '[a + b, -1, a - b]'
              why: That subtracts in the wrong order and gives the negative of the product.
            - value: '[a - b, 1, a + b]'
              why: Adding the two cosines cancels the sines and leaves a product of cosines.
            - value: '[(a - b) / 2, -1, (a + b) / 2]'
              why: The angles are halved only when going from a sum to a product.
        verify: sameFn(f(t) = cos(answer[1] * t) + answer[2] * cos(answer[3] * t), g(t) = 2 * sin(a * t) * sin(b * t))
        steps:
          - title: Find the formulas that contain a product of sines
            text: |
              The expansions of $\cos(u - v)$ and $\cos(u + v)$ are
              $$\begin{aligned} &\cos u\cos v + \sin u\sin v \\ &\cos u\cos v - \sin u\sin v \end{aligned}$$
          - title: Cancel the unwanted product
            text: |
              The upper line minus the lower one is $2\sin u\sin v$.
          - title: Put in the two angles
            text: |
              Their difference is $@{a - b}x$ and their sum is $@{a + b}x$.
              $$\cos @{a - b}x - \cos @{a + b}x$$
        takeaway: A product of two sines becomes a difference of cosines, with the difference of the angles first.
      - id: half-of-a-reflex-angle
        title: Half of an angle in quadrant IV
        skill: 5
        kind: chain
        variants:
          - {a: 24, b: 7, c: 25}
          - {a: 12, b: 5, c: 13}
          - {a: 4, b: 3, c: 5}
        let:
          h: (c + b) / (2 * c)
        prompt: |
          Given that $\sin\theta = -@{frac(a, c)}$ and $270^\circ < \theta < 360^\circ$, find $\cos(\theta/2)$.
        number:
          answer: -sqrt(h)
          decimals: 3
          slips:
            - value: sqrt(h)
              why: That takes the sign from the quadrant of $\theta$ instead of the quadrant of its half.
            - value: -sqrt(1 - h)
              why: That subtracts the cosine under the root, as the formula for a sine does.
            - value: b / c / 2
              why: That halves the cosine instead of the angle.
        verify: near(answer, cos((2 * pi - asin(a / c)) / 2))
        steps:
          - title: Find the ratio that the half-angle formula uses
            text: |
              It needs the cosine, which is positive in quadrant IV.
              $$\cos\theta = \sqrt{1 - @{frac(a^2, c^2)}} = @{frac(b, c)}$$
          - title: Find the square of the half angle's cosine
            text: |
              It is the average of 1 and $\cos\theta$.
              $$\frac12\left(1 + @{frac(b, c)}\right) = @{frac(c + b, 2 * c)}$$
          - title: Locate the half angle and take the root
            text: |
              It lies between 135° and 180°, where cosines are negative.
              $$-\sqrt{@{frac(c + b, 2 * c)}} \approx @{fix(-sqrt(h), 3)}$$
        takeaway: Halve the interval for the angle before choosing the sign of a half-angle formula.
      - id: quotient-of-sums
        title: A quotient of two sums
        skill: 6
        kind: chain
        variants:
          - {a: 9, b: 5}
          - {a: 8, b: 2}
          - {a: 11, b: 3}
        let:
          u: (a + b) / 2
          v: (a - b) / 2
        prompt: |
          Wherever it is defined, this fraction equals $\tan(kx)$. Find $k$.
          $$\frac{\sin @{a}x - \sin @{b}x}{\cos @{a}x + \cos @{b}x}$$
        number:
          answer: v
          slips:
            - value: u
              why: That is the result when the sines are added. With a difference, the average angle goes into a cosine and cancels.
            - value: a - b
              why: That uses the whole difference of the angles instead of half of it.
        verify: sameFn(f(t) = tan(answer * t), g(t) = (sin(a * t) - sin(b * t)) / (cos(a * t) + cos(b * t)), 0.01, 0.15)
        steps:
          - title: Write both angles around their average
            text: |
              They are $@{u}x + @{v}x$ and $@{u}x - @{v}x$. Expanding this way turns sums into products, which can cancel.
          - title: Factor the numerator
            text: |
              Subtracting the two sine expansions leaves
              $$2\cos @{u}x\sin @{v}x$$
          - title: Factor the denominator
            text: |
              Adding the two cosine expansions leaves
              $$2\cos @{u}x\cos @{v}x$$
          - title: Cancel the common factor
            text: |
              What remains is a sine over a cosine of the same angle, $\tan @{v}x$. So $k = @{v}$.
        takeaway: Turn sums into products when you need to cancel or to factor.
      - id: bisector-slope
        title: The slope of an angle bisector
        skill: 5
        kind: chain
        variants:
          - {a: 8, b: 15, c: 17}
          - {a: 7, b: 24, c: 25}
          - {a: -5, b: 12, c: 13}
        let:
          m: sqrt((c - a) / (c + a))
        prompt: |
          One ray from the origin runs along the positive $x$-axis, and another passes through $(@{a}, @{b})$. What is the exact slope of the line that bisects the angle between them?
        number:
          answer: m
          slips:
            - value: b / a / 2
              why: That halves the slope, but slope is not proportional to angle.
            - value: m^2
              why: That is the square of the tangent.
        verify: near(answer, b / (a + hypot(a, b)))
        steps:
          - title: Describe the whole angle by its cosine
            text: |
              The point is @{c} from the origin, so $\cos\theta = @{frac(a, c)}$. The slope that we want is $\tan(\theta/2)$.
          - title: Divide the two half-angle formulas
            text: |
              Their denominators cancel. Then multiply top and bottom by @{c}.
              $$\begin{aligned} \tan^2\frac{\theta}{2} &= \frac{1 - \cos\theta}{1 + \cos\theta} \\ &= \frac{@{c - a}}{@{c + a}} = @{frac(c - a, c + a)} \end{aligned}$$
          - title: Choose the root
            text: |
              The whole angle is under 180°, so its half is acute. The slope is the positive root, $@{frac(m)} = @{m}$.
        takeaway: Halving an angle does not halve its tangent, so go through the half-angle formulas.
