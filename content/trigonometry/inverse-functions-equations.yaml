skills:
  - Find principal values of the inverse functions
  - Simplify a ratio of an inverse function
  - Solve a basic equation over one turn
  - Solve an equation in a multiple angle
  - Solve an equation by factoring
  - Use an identity to solve an equation
lessons:
  - id: inverse-functions
    title: From Ratios Back to Angles
    cards:
      - title: One answer out of many
        text: |
          Many angles share a sine, but a function must return just one. So each inverse function picks from a fixed **principal range**.

          | Function | Range |
          |---|---|
          | $\arcsin$ | $[-\pi/2, \pi/2]$ |
          | $\arccos$ | $[0, \pi]$ |
          | $\arctan$ | $(-\pi/2, \pi/2)$ |

          A negative input gives a negative arcsine or arctangent, but an arccosine above $\pi/2$. An inverse undoes its function only inside its range. For example, $\arcsin(\sin\pi)$ is 0, not $\pi$.
      - title: Give the angle a name
        text: |
          An inverse function's output is an angle, so call it $\theta$ and draw its triangle. To find $\sin(\arctan 2)$, draw an opposite leg of 2 and an adjacent leg of 1. The hypotenuse is $\sqrt5$, so the sine is $2/\sqrt5$.

          This works with letters too. For a negative input, use the principal range to find the quadrant, and take the sign from there.
        figures:
          - alt: A right triangle has angle θ, an adjacent leg of 1, an opposite leg of 2 and a hypotenuse of root 5.
            diagram: |
              polygon 0,0 1,0 1,2 "1" "2" "√5" fill
              rightangle 0,0 1,0 1,2
              angle 1,0 0,0 1,2 "θ"
              height 160
    problems:
      - id: four-principal-values
        title: Four principal values
        skill: 1
        prompt: |
          Match each expression to its principal value.
        match:
          - left: $\arcsin(-1/2)$
            right: $-\pi/6$
            why: The reference angle is $\pi/6$, and arcsine turns clockwise for a negative input.
          - left: $\arccos(-1/2)$
            right: $2\pi/3$
            why: The reference angle is $\pi/3$, and arccosine stays in the top half of the circle.
          - left: $\arctan(-\sqrt3)$
            right: $-\pi/3$
            why: The reference angle is $\pi/3$, and arctangent stays in the right half of the circle.
          - left: $\arccos(-\sqrt3/2)$
            right: $5\pi/6$
            why: The point is in quadrant II, only $\pi/6$ from the negative $x$-axis.
        verify: near(sin(-pi / 6), -0.5) and near(cos(2 * pi / 3), -0.5) and near(tan(-pi / 3), -sqrt(3)) and near(cos(5 * pi / 6), -sqrt(3) / 2)
        steps:
          - title: Ignore the signs to get reference angles
            text: |
              A sine of $1/2$ and a cosine of $\sqrt3/2$ belong to $\pi/6$. A cosine of $1/2$ and a tangent of $\sqrt3$ belong to $\pi/3$.
          - title: Place the arcsine and arctangent
            text: |
              Their ranges reach negative ratios through negative angles, giving $-\pi/6$ and $-\pi/3$.
          - title: Place the arccosines
            text: |
              Their range reaches negative ratios in quadrant II. Subtracting each reference angle from $\pi$ gives $2\pi/3$ and $5\pi/6$.
        takeaway: Arcsine and arctangent can be negative, but arccosine never is.
      - id: tangent-of-an-arccosine
        title: The tangent of an arccosine
        skill: 2
        variants:
          - {a: 5, c: 13}
          - {a: 8, c: 17}
          - {a: 20, c: 29}
        let:
          b: sqrt(c^2 - a^2)
        prompt: |
          Find the exact value.
          $$\tan\left(\arccos\left(-@{frac(a, c)}\right)\right)$$
        number:
          answer: -b / a
          slips:
            - value: b / a
              why: The angle is in quadrant II, where the tangent is negative.
            - value: -a / b
              why: That divides $x$ by $y$, which gives the cotangent.
        verify: near(answer, tan(acos(-a / c)))
        steps:
          - title: Name the inner angle and locate it
            text: |
              Call it $\theta$. It lies between 0 and $\pi$ and has a negative cosine, so it is in quadrant II.
          - title: Complete a point on its terminal side
            text: |
              Take $x = -@{a}$ and $r = @{c}$. The point is above the axis, so
              $$y = \sqrt{@{c}^2 - @{a}^2} = @{b}$$
          - title: Read the outer ratio
            text: |
              The tangent is $y/x$.
              $$\frac{@{b}}{-@{a}} = @{-b / a}$$
        takeaway: The principal range tells you the quadrant of the hidden angle.
      - id: arcsine-of-a-sine
        title: An inverse that does not undo
        skill: 1
        variants:
          - {n: 6, d: 5}
          - {n: 5, d: 7}
          - {n: 11, d: 9}
        prompt: |
          Find the exact value.
          $$\arcsin\left(\sin @{pifrac(n, d)}\right)$$
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: (d - n) / d}
          wrong:
            - value: n / d
              why: That angle is above $\pi/2$, so arcsine cannot return it.
            - value: (n - d) / d
              why: Subtracting $\pi$ moves to the opposite point, which changes the sign of the sine.
            - value: (n - 2 * d) / d
              why: That has the same sine, but it is below $-\pi/2$ and so still out of range.
        verify: near(answer * pi, asin(sin(n * pi / d)))
        steps:
          - title: Check whether the angle is in the principal range
            text: |
              It is on the left half of the circle, while arcsine returns only angles from $-\pi/2$ to $\pi/2$.
          - title: Find the point with the same height on the right
            text: |
              Reflecting across the $y$-axis keeps the sine, and turns $\theta$ into $\pi - \theta$.
              $$\pi - @{pifrac(n, d)} = @{pifrac(d - n, d)}$$
          - title: Confirm the new angle
            text: |
              Its size is less than $\pi/2$, so $@{pifrac(d - n, d)}$ is the principal value.
        takeaway: The arcsine of a sine is the angle in the principal range that has the same height.
      - id: algebraic-form
        title: An expression with no trigonometry left
        skill: 2
        variants:
          - {k: 3}
          - {k: 2}
          - {k: 5}
        prompt: |
          Which expression equals $\cos(\arctan(x/@{k}))$ for every real $x$?
        choice:
          show: '@{it}'
          right: {value: '"k / sqrt(x^2 + k^2)"', text: '$\frac{@{k}}{\sqrt{x^2 + @{k^2}}}$'}
          wrong:
            - value: '"x / sqrt(x^2 + k^2)"'
              text: $\frac{x}{\sqrt{x^2 + @{k^2}}}$
              why: That puts the opposite leg on top, which gives the sine.
            - value: '"sqrt(k^2 - x^2) / k"'
              text: $\frac{\sqrt{@{k^2} - x^2}}{@{k}}$
              why: That makes @{k} the hypotenuse, as it would be for an arcsine.
            - value: '"k / (x + k)"'
              text: $\frac{@{k}}{x + @{k}}$
              why: That takes the square root of a sum term by term.
        verify: sameFn(answer, f(t) = cos(atan(t / k)), -1.5, 1.5)
        steps:
          - title: Turn the inner function into a point
            text: |
              The angle has tangent $x/@{k}$ and lies in the right half of the circle. So its terminal side passes through $(@{k}, x)$, whatever the sign of $x$.
          - title: Find the distance to that point
            text: |
              The two coordinates are the legs of a right triangle.
              $$r = \sqrt{x^2 + @{k^2}}$$
          - title: Divide the horizontal coordinate by it
            text: |
              The result is always positive, as a cosine in that half must be.
              $$\cos\theta = \frac{@{k}}{\sqrt{x^2 + @{k^2}}}$$
        takeaway: A triangle with a letter for one side turns a ratio of an inverse function into algebra.
      - id: sum-of-two-arctangents
        title: A sum of two arctangents
        skill: 2
        kind: chain
        variants:
          - {a: 2, b: 5}
          - {a: 3, b: 4}
          - {a: 3, b: 7}
        let:
          n: (1 + a^2) * (1 + b^2)
        prompt: |
          Find the exact value.
          $$\cos(\arctan @{a} + \arctan @{b})$$
        choice:
          show: '$\frac{@{it}}{\sqrt{@{n}}}$'
          right: {value: 1 - a * b}
          wrong:
            - value: 1 + a * b
              why: That adds the product of the sines, which gives the cosine of the difference.
            - value: a + b
              why: That pairs each sine with the other cosine, which gives the sine of the sum.
            - value: a * b - 1
              why: That assumes the sum is acute, but each of the two angles is more than 45°.
        verify: near(answer / hypot(1, a) / hypot(1, b), cos(atan(a) + atan(b)))
        steps:
          - title: Draw a separate triangle for each angle
            text: |
              Both have an adjacent leg of 1. Their opposite legs are @{a} and @{b}, so their hypotenuses are $\sqrt{@{1 + a^2}}$ and $\sqrt{@{1 + b^2}}$.
          - title: Expand the cosine of the sum
            text: |
              Take the product of the cosines minus the product of the sines.
              $$\frac{1}{\sqrt{@{n}}} - \frac{@{a * b}}{\sqrt{@{n}}} = \frac{@{1 - a * b}}{\sqrt{@{n}}}$$
          - title: Check the sign
            text: |
              Each tangent is above 1, so each angle is between 45° and 90°. Their sum is obtuse, and its cosine should be negative.
        takeaway: Treat each inverse function as an angle, and the usual identities apply.
  - id: basic-equations
    title: Finding Every Solution
    cards:
      - title: The calculator gives only one
        text: |
          Isolate the ratio, and let an inverse function give one solution $\alpha$. The circle's symmetry usually gives a second one in the same turn.

          | Ratio | Partner of $\alpha$ |
          |---|---|
          | Sine | $180^\circ - \alpha$ |
          | Cosine | $360^\circ - \alpha$ |
          | Tangent | $180^\circ + \alpha$ |

          Then add or remove full turns to reach the interval asked for. A sine of 0.5 gives 30° and 150°. A sine or cosine of 1 or −1 occurs just once in a turn.
        figures:
          - alt: A level line at 0.5 crosses one cycle of the sine graph at 30 and 150 degrees.
            plot: |
              x 0..360 "degrees" step=90
              y -1.5..1.5 "y" step=0.5
              axes height=130
              fn sin(x*pi/180)
              hline 0.5
              point 30,0.5
              point 150,0.5
      - title: Add the turns before you divide
        text: |
          For a multiple angle, solve for the **whole angle** first, including its repeats. With $k$ standing for any integer, $\sin 2x = 1$ gives
          $$\begin{aligned} 2x &= 90^\circ + 360^\circ k \\ x &= 45^\circ + 180^\circ k \end{aligned}$$
          This is the **general solution**. Dividing shrinks the spacing too, so one turn of $x$ holds both 45° and 225°. For a tangent, the whole angle repeats every 180° instead.
    problems:
      - id: cosine-over-one-turn
        title: Both solutions in a turn
        skill: 3
        variants:
          - {n: 3, d: 6}
          - {n: 1, d: 3}
          - {n: 2, d: 4}
        prompt: |
          Solve $2\cos x + @{surd(n)} = 0$ for $0 \le x < 2\pi$.
        choice:
          show: '$@{pifrac(it[1], d)}$ and $@{pifrac(it[2], d)}$'
          right: {value: '[d - 1, d + 1]'}
          wrong:
            - value: '[1, 2 * d - 1]'
              why: Those have a positive cosine. Moving the constant across changes its sign.
            - value: '[d - 1, 2 * d - 1]'
              why: Adding $\pi$ finds the partner for a tangent, but it negates a cosine.
            - value: '[1, d - 1]'
              why: Subtracting from $\pi$ finds the partner for a sine, but it negates a cosine.
        verify: near(-2 * cos(answer[1] * pi / d), sqrt(n)) and near(-2 * cos(answer[2] * pi / d), sqrt(n))
        steps:
          - title: Isolate the ratio
            text: |
              Subtract the constant and divide by 2 to get $\cos x = @{surd(n, -1 / 2)}$.
          - title: Find the reference angle
            text: |
              The acute angle with a cosine of that size is $\pi/@{d}$.
          - title: Place it wherever the sign is right
            text: |
              Cosine is negative on the left, so go $\pi/@{d}$ each way from $\pi$. That gives $@{pifrac(d - 1, d)}$ and $@{pifrac(d + 1, d)}$.
        takeaway: Two angles with the same cosine are mirror images across the horizontal axis.
      - id: smaller-sine-solution
        title: Beyond the calculator's answer
        skill: 3
        variants:
          - {a: 5, b: 4, c: 2}
          - {a: 4, b: 8, c: 5}
          - {a: 10, b: 4, c: 1}
        let:
          s: (c - b) / a
          r: asind(-s)
        prompt: |
          Find the **smallest** solution of $@{a}\sin\theta + @{b} = @{c}$ with $0^\circ \le \theta < 360^\circ$.
        number:
          answer: 180 + r
          decimals: 1
          tolerance: 0.1
          unit: °
          slips:
            - value: -r
              why: That is the principal value, which is outside the interval.
            - value: 360 - r
              why: That is the solution in quadrant IV, but quadrant III holds a smaller one.
            - value: 180 - r
              why: That lies in quadrant II, where the sine is positive.
        verify: near(answer, root(f(t) = a * sind(t) + b - c, 0, 360))
        steps:
          - title: Get the sine by itself
            text: |
              Undo the addition and then the multiplication.
              $$\sin\theta = \frac{@{c} - @{b}}{@{a}} = @{s}$$
          - title: Find how far the solutions are from the horizontal
            text: |
              The reference angle is $\arcsin(@{-s}) \approx @{fix(r, 1)}^\circ$.
          - title: List both solutions and compare
            text: |
              A negative sine lies below the axis, just past 180° or just short of 360°. The solutions are @{fix(180 + r, 1)}° and @{fix(360 - r, 1)}°, so the smaller is @{fix(180 + r, 1)}°.
        takeaway: For a negative ratio, find the reference angle first and then place it in each suitable quadrant.
      - id: general-tangent-solution
        title: Every solution of a tangent equation
        skill: 4
        variants:
          - {B: 6, n: 3, d: 3}
          - {B: 3, n: 1, d: 4}
          - {B: 5, n: 3, d: 3}
        prompt: |
          With $k$ standing for any integer, which formula gives **all** the solutions of $\tan(@{B}x) = @{surd(n)}$, and nothing else?
        choice:
          show: '$x = @{pifrac(it[1])} + @{pifrac(it[2])} k$'
          right: {value: '[1 / (B * d), 1 / B]'}
          wrong:
            - value: '[1 / (B * d), 1]'
              why: That adds the repeats after dividing by @{B}, so it skips solutions.
            - value: '[1 / (B * d), 2 / B]'
              why: That uses a period of $2\pi$, but a tangent repeats every $\pi$.
            - value: '[1 / d, 1]'
              why: Those are the values of $@{B}x$, not of $x$.
        verify: near(tan(B * answer[1] * pi), sqrt(n)) and near(answer[2] * pi, root(f(t) = sin(B * t), 0.01, 4))
        steps:
          - title: Find one value of the whole angle
            text: |
              The acute angle with a tangent of $@{surd(n)}$ is $\pi/@{d}$.
          - title: Include all its repeats
            text: |
              A tangent takes each value once in every half turn.
              $$@{B}x = \frac{\pi}{@{d}} + \pi k$$
          - title: Divide every term
            text: |
              The spacing shrinks along with the first solution.
              $$x = @{pifrac(1, B * d)} + @{pifrac(1, B)} k$$
        takeaway: Write the repeats before dividing, so that the period is divided too.
      - id: last-solution-in-a-turn
        title: The last solution in a turn
        skill: 4
        kind: chain
        variants:
          - {B: 3, c: 15}
          - {B: 2, c: 40}
          - {B: 4, c: 20}
        let:
          U: 360 * B - 60
        prompt: |
          Find the **largest** solution with $0^\circ \le x < 360^\circ$.
          $$2\cos(@{B}x - @{c}^\circ) = 1$$
        number:
          answer: (U + c) / B
          unit: °
          slips:
            - value: (300 + c) / B
              why: That stops after one turn of the whole angle, which makes @{B} turns here.
            - value: (U - c) / B
              why: That subtracts the @{c}° again instead of adding it back.
            - value: (U - 240 + c) / B
              why: That follows only the principal value, 60°, and misses the family in quadrant IV.
        verify: near(360 - answer, root(f(t) = 2 * cosd(B * (360 - t) - c) - 1, 0.001, 360))
        steps:
          - title: Find the interval for the whole angle
            text: |
              Let $u = @{B}x - @{c}^\circ$. As $x$ makes one turn, $u$ runs from −@{c}° to just under @{360 * B - c}°.
          - title: Solve for the whole angle
            text: |
              A cosine of $1/2$ occurs 60° on either side of each full turn.
              $$u = 360^\circ k \pm 60^\circ$$
          - title: Pick the last value that fits
            text: |
              Around @{360 * B}°, the value @{U + 120}° is too large, but @{U}° is in the interval.
          - title: Return to the original variable
            text: |
              Undo the subtraction before the multiplication. In degrees,
              $$x = \frac{@{U} + @{c}}{@{B}} = @{(U + c) / B}$$
        takeaway: When you substitute for the angle, change the interval to match.
      - id: count-multiple-angle-solutions
        title: Counting solutions on part of a turn
        skill: 4
        kind: chain
        variants:
          - {B: 5, a: 3}
          - {B: 7, a: 4}
          - {B: 9, a: 5}
        prompt: |
          How many solutions does $@{a}\sin(@{B}x) + 2 = 0$ have for $0 \le x \le \pi$?
        number:
          answer: B - 1
          slips:
            - value: B
              why: That gives the final half cycle one solution, but the sine is never negative there.
            - value: B + 1
              why: That counts the solutions for a positive sine.
            - value: 2 * B
              why: That is the count for a full turn of $x$.
        verify: answer == countOf(f(j) = (a * sind(B * j) + 2) * (a * sind(B * (j - 1)) + 2) < 0 and abs(a * sind(B * (j - 1)) + 2) > 1e-9 or abs(a * sind(B * j) + 2) < 1e-9, 1, 180)
        steps:
          - title: Decide where on a wave the solutions lie
            text: |
              We need a sine of $@{frac(-2, a)}$. That level is crossed twice in each dip below the axis, and never in a hump above it.
          - title: Find how much of the wave is covered
            text: |
              The angle $@{B}x$ runs from 0 to $@{B}\pi$. That is @{(B - 1) / 2} full cycles, followed by one more hump.
          - title: Count the crossings
            text: |
              Only the full cycles contain a dip, so there are $2 \times @{(B - 1) / 2} = @{B - 1}$ solutions.
        takeaway: Count solutions by whole cycles, and then examine the leftover part separately.
  - id: equations-that-need-algebra
    title: Equations That Need Algebra
    cards:
      - title: Factor, and do not cancel
        text: |
          Treat a ratio as one unknown. Move everything to one side, factor, and set each factor equal to zero. For example, $\sin^2 x = 3\sin x$ becomes
          $$\sin x(\sin x - 3) = 0$$
          The first factor gives 0 and $\pi$ in one turn. The second gives nothing, because a sine stays between −1 and 1. Dividing by $\sin x$ at the start would have lost every solution.
      - title: Aim for one function of one angle
        text: |
          If an equation mixes functions or angles, use an identity first.
          $$\begin{aligned} \sin^2 x &= 1 - \cos^2 x \\ \sin 2x &= 2\sin x\cos x \\ \cos 2x &= 1 - 2\sin^2 x \end{aligned}$$
          Squaring both sides can also help, but it may add false solutions. Squaring $\sin x = \cos x$ lets in 135°, where the two sides are opposites. So after squaring, test every candidate in the **original** equation.
    problems:
      - id: quadratic-in-cosine
        title: A quadratic in the cosine
        skill: 5
        variants:
          - {p: 3, k: 2}
          - {p: 4, k: 3}
          - {p: 5, k: 2}
        let:
          t: acosd(-1 / p)
        prompt: |
          Solve this equation for $0^\circ \le x \le 180^\circ$.
          $$@{p}\cos^2 x - @{p * k - 1}\cos x - @{k} = 0$$
        number:
          answer: t
          decimals: 1
          tolerance: 0.1
          unit: °
          slips:
            - value: 180 - t
              why: That is the reference angle. The usable root is negative, so the angle is obtuse.
            - value: -1 / p
              why: That is the value of the cosine, which still has to be turned into an angle.
        verify: near(p * cosd(answer)^2, (p * k - 1) * cosd(answer) + k)
        steps:
          - title: Treat the cosine as a single unknown
            text: |
              With $c = \cos x$, the left side is an ordinary quadratic, and it factors.
              $$(@{p}c + 1)(c - @{k}) = 0$$
          - title: Decide which roots are possible
            text: |
              A cosine lies between −1 and 1. That rules out @{k} and leaves $c = -1/@{p}$.
          - title: Find the angle
            text: |
              The interval is exactly the range of arccosine, so there is one solution.
              $$\arccos\left(-\frac{1}{@{p}}\right) \approx @{fix(t, 1)}^\circ$$
        takeaway: After factoring, discard any root that lies outside the range of the function.
      - id: lost-by-dividing
        title: Solutions that went missing
        skill: 5
        prompt: |
          To solve $\tan x\sin x = \sin x$ for $0 \le x < 2\pi$, a student divides by $\sin x$ and gets $\pi/4$ and $5\pi/4$. Which solutions are missing?
        choice:
          right: $0$ and $\pi$
          wrong:
            - text: $\pi/2$ and $3\pi/2$
              why: The tangent is undefined there, so those cannot be solutions.
            - text: $3\pi/4$ and $7\pi/4$
              why: The tangent is −1 there, which makes the two sides opposites.
            - text: None are missing
              why: Dividing by $\sin x$ assumes that it is not zero, and that case was never checked.
        steps:
          - title: Collect the terms instead of dividing
            text: |
              Subtract $\sin x$ and factor it out.
              $$\sin x(\tan x - 1) = 0$$
          - title: Set each factor equal to zero
            text: |
              The bracket gives the student's two answers. The other factor is zero at 0 and $\pi$.
          - title: Check that the equation is defined there
            text: |
              The tangent exists at both angles, and both sides equal zero. They are true solutions.
        takeaway: Dividing by an expression throws away the solutions that make it zero.
      - id: steps-for-a-mixed-equation
        title: An equation with two functions
        skill: 6
        prompt: |
          Order the lines of this solution for $0 \le x < 2\pi$, so that each follows from the last in one move.
          $$2\sin^2 x = 5\cos x - 1$$
        order:
          - text: $2(1 - \cos^2 x) = 5\cos x - 1$
            why: The Pythagorean identity leaves only one function.
          - text: $2\cos^2 x + 5\cos x - 3 = 0$
            why: The bracket must be expanded before the terms can be collected.
          - text: $(2\cos x - 1)(\cos x + 3) = 0$
            why: Factoring helps only once one side is zero.
          - text: $\cos x = 1/2$
            why: The other factor would need a cosine of −3.
          - text: $x = \pi/3$ or $x = 5\pi/3$
            why: The angles come from the value of the cosine.
        verify: near(2 * sin(5 * pi / 3)^2, 5 * cos(5 * pi / 3) - 1) and sameFn("5*cos(x) - 1 - 2*sin(x)^2", "(2*cos(x) - 1)*(cos(x) + 3)")
        steps:
          - title: Choose which function to replace
            text: |
              The sine appears only as a square, so it can become $1 - \cos^2 x$ with no square root.
          - title: Solve the quadratic
            text: |
              Moving everything to the right gives $2\cos^2 x + 5\cos x - 3$. It factors, and its roots are cosines of $1/2$ and −3.
          - title: Turn the possible root into angles
            text: |
              No cosine is −3. A cosine of $1/2$ occurs in quadrants I and IV, at $\pi/3$ and $5\pi/3$.
        takeaway: Replace the function that appears only as a square.
      - id: double-angle-equation
        title: An equation with two angles
        skill: 6
        kind: chain
        variants:
          - {a: 2, b: 7, c: 0, p: 4, k: 2}
          - {a: 3, b: 17, c: 0, p: 6, k: 3}
          - {a: 4, b: 15, c: -2, p: 8, k: 2}
        let:
          r: asind(1 / p)
        prompt: |
          Find the **largest** solution with $0^\circ \le x < 360^\circ$.
          $$@{a}\cos 2x = @{b}\sin x @{term(-c)}$$
        number:
          answer: 180 - r
          decimals: 1
          tolerance: 0.1
          unit: °
          slips:
            - value: r
              why: That is the principal value, and its partner in quadrant II is larger.
            - value: 360 - r
              why: That is the partner for a cosine. The sine is negative there.
        verify: near(360 - answer, root(f(t) = a * cosd(2 * t) + b * sind(t) + c, 0, 360))
        steps:
          - title: Rewrite the double angle to match the other side
            text: |
              The right side has a sine, so choose the form with sines only. Writing $s$ for $\sin x$,
              $$@{a}(1 - 2s^2) = @{b}s @{term(-c)}$$
          - title: Collect the terms and factor
            text: |
              Move everything to the side where the square is positive.
              $$\begin{aligned} @{poly([2 * a, b, -c - a], "s")} &= 0 \\ (@{p}s - 1)(s + @{k}) &= 0 \end{aligned}$$
          - title: Keep the root that a sine can have
            text: |
              A sine cannot be −@{k}, so $s = 1/@{p}$. Its arcsine is about @{fix(r, 1)}°.
          - title: Find the other angle with that sine
            text: |
              It is the mirror image in quadrant II.
              $$180^\circ - @{fix(r, 1)}^\circ = @{fix(180 - r, 1)}^\circ$$
        takeaway: Pick the form of the double-angle cosine that leaves a single function in the equation.
      - id: squaring-adds-solutions
        title: A sine and a cosine added
        skill: 6
        kind: chain
        variants:
          - {s: -1, c: 1, ok: [90, 180], no: [0, 270]}
          - {s: 1, c: -1, ok: [180, 270], no: [0, 90]}
          - {s: -1, c: -1, ok: [0, 270], no: [90, 180]}
        prompt: |
          Find all the solutions, in degrees, with $0^\circ \le x < 360^\circ$.
          $$\sin x @{term(s, "\cos x")} = @{c}$$
        choice:
          show: '$\{@{it}\}$'
          right: {value: ok}
          wrong:
            - value: '[0, 90, 180, 270]'
              why: All four solve the squared equation, but two of them give the left side the wrong sign.
            - value: no
              why: Those make the left side equal to $@{-c}$.
            - value: '[0, 180]'
              why: That sets only the sine to zero, and does not test the results in the original equation.
        verify: count(answer) == countOf(f(t) = near(sind(t) + s * cosd(t), c), 0, 359) and near(sind(answer[1]) + s * cosd(answer[1]), c) and near(sind(answer[2]) + s * cosd(answer[2]), c)
        steps:
          - title: Create squares that an identity can remove
            text: |
              Square both sides. The squares of the sine and cosine total 1.
              $$1 @{signed(2 * s)}\sin x\cos x = 1$$
          - title: List the candidates
            text: |
              The product must be zero, so either the sine or the cosine is. That gives 0°, 90°, 180° and 270°.
          - title: Test them in the original equation
            text: |
              In that order, the original left side is $@{s}$, $1$, $@{-s}$ and $-1$. Only @{ok[1]}° and @{ok[2]}° give $@{c}$.
        takeaway: Squaring forgets a sign, so test each candidate in the original equation.
