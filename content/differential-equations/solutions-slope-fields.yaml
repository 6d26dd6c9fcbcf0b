skills:
  - Recognize the order of an equation, and whether it is linear
  - Test a proposed solution and fit its constants
  - Connect an equation with its slope field
  - Use a phase line to find stability and long-term behavior
  - Decide where a unique solution is guaranteed
  - Estimate a solution with Euler's method
lessons:
  - id: equations-and-solutions
    title: Equations and Their Solutions
    cards:
      - title: A solution is a function
        text: |
          A differential equation relates an unknown function to its derivatives. A **solution** makes the two sides agree at every point of an interval. To test a candidate, substitute it and compare like terms.

          Try $y = Ax + B + Ce^{x}$ in $y' = y - x$. The exponentials cancel, leaving $A = (A - 1)x + B$, so $A = B = 1$ and $C$ is free. An **initial condition** picks one member of this family. For $y(0) = 5$, we need $1 + C = 5$, so $C = 4$.
      - title: Order and linearity
        text: |
          The **order** is that of the highest derivative. An equation is **linear** if $y$ and its derivatives are only multiplied by functions of $x$ and added. So $y'' + e^x y = x^3$ is linear, while $y' + e^y = x$ is not.

          Linearity lets you combine solutions. If $y_1$ and $y_2$ both solve $y' + p(x)y = q(x)$, subtracting shows that $y_1 - y_2$ solves $y' + p(x)y = 0$. Any multiple of that difference can then be added to $y_1$ without changing the right side.
    problems:
      - id: order-and-linearity
        title: Sorting four equations
        skill: 1
        variants:
          - {k: 3}
          - {k: 5}
        prompt: |
          In each equation, $y$ is a function of $x$. Match the equation to its type.
        match:
          - left: $x^2y' + y\sin x = @{k}$
            right: First order, linear
            why: The square and the sine act on $x$, not on the unknown.
          - left: $(y')^2 + @{k}y = x$
            right: First order, nonlinear
            why: Squaring a first derivative does not make it a second derivative.
          - left: $(xy')' + @{k}y = x^2$
            right: Second order, linear
            why: The product rule expands the leading term to $xy'' + y'$.
          - left: $y'' + @{k}yy' = 0$
            right: Second order, nonlinear
            why: The unknown multiplies its own derivative.
        steps:
          - title: Bring every derivative into the open
            text: |
              A derivative of a product can hide a higher order.
              $$(xy')' = xy'' + y'$$
          - title: Find the highest derivative in each
            text: |
              That equation and the one that starts with $y''$ are of second order. The other two hold only $y'$, since $(y')^2$ is a power.
          - title: Look at what is done to the unknown
            text: |
              The terms $(y')^2$ and $@{k}yy'$ each multiply two unknown quantities, so they are nonlinear. Factors such as $x^2$ and $\sin x$ are just coefficients.
        takeaway: Linearity restricts how the unknown appears, and puts no restriction on the independent variable.
      - id: pick-from-family
        title: One curve from a family
        skill: 2
        variants:
          - {a: 2, b: 7, c: 4}
          - {a: 3, b: 5, c: 2}
          - {a: 2, b: 9, c: 5}
        let:
          C: a * (b - a^2)
        prompt: |
          For one value of $A$, every function $y = Ax^2 + C/x$ solves $xy' + y = 3x^2$ for $x > 0$. Find $y(@{c})$ for the solution with $y(@{a}) = @{b}$.
        number:
          answer: c^2 + C / c
          slips:
            - value: c^2 + b / c
              why: That sets $C$ equal to the initial value. It must be found by putting $x = @{a}$ into the family.
            - value: 3 * c^2 + a * (b - 3 * a^2) / c
              why: That copies $A = 3$ from the right side, without substituting into the equation.
        verify: 'near(answer, ode(f(t, y) = 3*t - y/t, a, b, c), 1e-5)'
        steps:
          - title: Substitute the family into the equation
            text: |
              Since $xy' = 2Ax^2 - C/x$, adding $y$ cancels the terms in $C$ and leaves $3Ax^2$. So $A = 1$.
          - title: Use the known point
            text: |
              The equation leaves $C$ free, and the initial condition fixes it.
              $$@{a^2} + \frac{C}{@{a}} = @{b}$$
              So $C = @{C}$.
          - title: Evaluate that one solution
            text: |
              The constant keeps its value all along the curve.
              $$y(@{c}) = @{c^2} + \frac{@{C}}{@{c}} = @{c^2 + C / c}$$
        takeaway: The equation fixes the form of a family, and the initial condition fixes the constant that is left.
      - id: which-function-solves
        title: Testing four candidates
        skill: 2
        variants:
          - {k: 2}
          - {k: 3}
          - {k: 4}
        prompt: |
          Which function solves $y' = y^2 + @{k^2}$ with $y(0) = 0$, near $x = 0$?
        choice:
          right: {value: '"k*tan(k*x)"', text: '$@{k}\tan(@{k}x)$'}
          wrong:
            - value: '"tan(k^2*x)"'
              text: $\tan(@{k^2}x)$
              why: It starts with the right slope, but its derivative is $@{k^2}y^2 + @{k^2}$.
            - value: '"k*tan(x)"'
              text: $@{k}\tan x$
              why: It makes the right side $@{k^2}\sec^2 x$, but its derivative is only $@{k}\sec^2 x$.
            - value: '"x^3/3 + k^2*x"'
              text: $x^3/3 + @{k^2}x$
              why: That integrates $y^2$ as if it were $x^2$.
        verify: 'near(at(answer, 0.3), ode(f(t, y) = y^2 + k^2, 0, 0, 0.3), 1e-4)'
        steps:
          - title: Differentiate a general candidate
            text: |
              All four are zero at $x = 0$, so only the equation can separate them. For $y = A\tan(Bx)$,
              $$y' = AB + AB\tan^2(Bx)$$
          - title: Form the other side of the equation
            text: |
              Square the same function and add the constant.
              $$y^2 + @{k^2} = @{k^2} + A^2\tan^2(Bx)$$
          - title: Match like terms
            text: |
              The constants need $AB = @{k^2}$, and the squared tangents need $AB = A^2$. Both hold for $A = B = @{k}$.
        takeaway: A solution must satisfy the equation on a whole interval, not just at its starting point.
      - id: power-law-solution
        title: A power that solves a nonlinear equation
        skill: 2
        kind: chain
        variants:
          - {k: 2, m: 2}
          - {k: 1, m: 3}
          - {k: 6, m: 4}
        let:
          n: m + 2
          K: k + 2
        prompt: |
          For $x > 0$, this equation has a solution $y = Ax^n$ with $A \ne 0$. Find $A$.
          $$y'' = @{K}x^@{m}y^2$$
        number:
          answer: n * (n + 1) / K
          slips:
            - value: n * (n - 1) / K
              why: That takes $n - 1$ to be $-@{n - 1}$. Subtracting 1 from $-@{n}$ gives $-@{n + 1}$.
            - value: n^2 / K
              why: That brings down the same exponent twice. It drops by 1 after the first derivative.
        verify: 'near(answer/1.2^(m + 2), ode(f(t, y) = [y[2], (k + 2)*t^m*y[1]^2], 1, [answer, -(m + 2)*answer], 1.2)[1], 1e-4)'
        steps:
          - title: Substitute the trial function
            text: |
              Each side becomes a single power of $x$.
              $$An(n - 1)x^{n - 2} = @{K}A^2x^{2n + @{m}}$$
          - title: Make the powers agree
            text: |
              Two different powers cannot be equal on an interval. So $n - 2 = 2n + @{m}$, which gives $n = -@{n}$.
          - title: Make the coefficients agree
            text: |
              Dividing by $A$, which is not zero, leaves $n(n - 1) = @{K}A$.
              $$A = \frac{(-@{n})(-@{n + 1})}{@{K}} = @{n * (n + 1) / K}$$
        takeaway: In a nonlinear equation, a multiple of a solution is usually not a solution.
      - id: third-solution-from-two
        title: A third solution from two known ones
        skill: 1
        kind: chain
        variants:
          - {a: 1, b: 3, c: 7, P: 4, Q: 5}
          - {a: 2, b: 4, c: 10, P: 3, Q: 9}
          - {a: 1, b: 5, c: 11, P: 6, Q: 8}
        let:
          s: (c - a) / (b - a)
        prompt: |
          The table shows three solutions of one equation $y' + p(x)y = q(x)$, where $p$ and $q$ are continuous. Find the missing value.

          | Solution | At $x = 0$ | At $x = 1$ |
          |---|---|---|
          | $y_1$ | @{a} | @{P} |
          | $y_2$ | @{b} | @{Q} |
          | $y_3$ | @{c} | ? |
        number:
          answer: P + s * (Q - P)
          slips:
            - value: c * P / a
              why: That scales $y_1$, which would scale the right side $q$ as well.
            - value: P + c - a
              why: That keeps the gap between two solutions constant, but the table shows that gaps change.
        verify: 'abs(det([[1, a, P], [1, b, Q], [1, c, answer]])) < 1e-9'
        steps:
          - title: Find a combination that removes the right side
            text: |
              The equation is linear, so $h = y_2 - y_1$ solves $h' + ph = 0$. It has $h(0) = @{b - a}$ and $h(1) = @{Q - P}$.
          - title: Build a solution with the third starting value
            text: |
              Every function $y_1 + Ch$ solves the full equation. To be $y_3$, it must start at @{c}.
              $$@{a} + @{b - a}C = @{c}$$
              So $C = @{s}$.
          - title: Use the same combination at the other point
            text: |
              Neither $p$ nor $q$ is ever needed.
              $$y_3(1) = @{P} + @{s} \times @{Q - P} = @{P + s * (Q - P)}$$
        takeaway: In a first-order linear equation, all the gaps between solutions grow or shrink by the same factor.
  - id: fields-and-phase-lines
    title: Slope Fields and Phase Lines
    cards:
      - title: The equation gives a slope at every point
        text: |
          A **slope field** draws a short mark of slope $f(x, y)$ at each point, and the solutions of $y' = f(x, y)$ follow the marks. To recognize a field, find where its marks are level, then check the sign on one side.

          For $y' = y - x^2$, the marks are level on the parabola $y = x^2$ and rise above it. Differentiating the equation shows how solutions bend. Here $y'' = y' - 2x$, so a solution that levels off at some $x > 0$ has a peak there.
        figures:
          - alt: The marks of a slope field are level along a dashed parabola. They rise above it and fall below it.
            plot: |
              x -3..3 "x" step=1
              y -2..3 "y" step=1
              axes nogrid
              slopes y - x^2 step=0.5
              fn x^2 dashed orange
      - title: When only the height matters
        text: |
          For $y' = f(y)$, each zero of $f$ is an **equilibrium**, a constant solution. Between zeros, solutions move steadily in the direction given by the sign of $f$. A **phase line** records this with arrows.

          An equilibrium is **stable** if both neighboring arrows point toward it, **unstable** if both point away, and **semistable** if there is one of each.

          For $y' = y(3 - y)$, the rate is positive only between 0 and 3. So 0 is unstable, and every positive solution approaches 3.
        figures:
          - alt: On a number line, arrows point away from 0 on both sides and toward 3 on both sides.
            diagram: |
              numberline -2..5
              point 0,0 open
              point 3,0
              arrow -0.4,0.5 -1.6,0.5 orange
              arrow 0.8,0.5 2.2,0.5 blue
              arrow 4.6,0.5 3.4,0.5 orange
    problems:
      - id: equation-from-field
        title: The equation behind a slope field
        skill: 3
        variants:
          - {p: 1, q: -1, key: xmy, level: 'y = x', east: rise}
          - {p: 1, q: 1, key: xpy, level: 'y = -x', east: rise}
          - {p: -1, q: 1, key: ymx, level: 'y = x', east: fall}
        prompt: |
          Which equation has this slope field?
        figures:
          - alt: The marks are level along the line @{level}. On the positive x-axis they @{east}, more steeply farther from the origin.
            plot: |
              x -3..3 "x" step=1
              y -3..3 "y" step=1
              axes nogrid
              slopes (@{p})*x + (@{q})*y step=0.5
        choice:
          pick: key
          options:
            - id: xmy
              text: $y' = x - y$
              why: That field is level on $y = x$ and rises on the positive $x$-axis.
            - id: xpy
              text: $y' = x + y$
              why: That field is level on $y = -x$, the other diagonal.
            - id: ymx
              text: $y' = y - x$
              why: That field falls on the positive $x$-axis.
            - id: prod
              text: $y' = xy$
              why: That field is level along both axes, not along a diagonal.
        verify: '(answer == "xmy" ? 2 - 5 : (answer == "xpy" ? 2 + 5 : (answer == "ymx" ? 5 - 2 : 10))) == 2*p + 5*q'
        steps:
          - title: Find where the marks are level
            text: |
              They lie along the diagonal $@{level}$, so the right side must vanish there.
          - title: Read the sign at a point off that line
            text: |
              At $(2, 0)$ the marks @{east}, so the right side is @{p > 0 ? "positive" : "negative"} there.
          - title: Keep the formula that passes both tests
            text: |
              Only $@{lincomb([p, q], ["x", "y"])}$ vanishes on that diagonal and has that sign. Its value at $(2, 0)$ is $@{2 * p}$.
        takeaway: The level marks narrow down a slope field, and one sign settles it.
      - id: classify-equilibria
        title: Four heights on a phase line
        skill: 4
        variants:
          - {a: 2, b: 4}
          - {a: 3, b: 5}
        prompt: |
          Match each value of $y$ to its role in this equation.
          $$y' = y^2(y + @{a})(@{b} - y)$$
        match:
          - left: $y = -@{a}$
            right: Unstable
            why: Solutions fall just below it and rise just above it.
          - left: $y = 0$
            right: Semistable
            why: The squared factor does not change sign, so solutions rise on both sides.
          - left: $y = @{b}$
            right: Stable
            why: Solutions rise just below it and fall above it.
          - left: $y = @{a}$
            right: Not an equilibrium
            why: The factor $y + @{a}$ vanishes at $-@{a}$, and the rate here is positive.
        steps:
          - title: Find where the rate is zero
            text: |
              The three factors vanish at $0$, $-@{a}$ and $@{b}$. No other value stays constant.
          - title: Find the sign between the zeros
            text: |
              Away from 0, the factor $y^2$ is positive, so the other two decide.

              | Range | Motion |
              |---|---|
              | $y < -@{a}$ | Falls |
              | $-@{a} < y < 0$ | Rises |
              | $0 < y < @{b}$ | Rises |
              | $y > @{b}$ | Falls |
          - title: Compare the two sides of each zero
            text: |
              Solutions leave $-@{a}$ on both sides, and approach @{b} from both sides. They approach 0 from below but leave it above.
        takeaway: A squared factor makes an equilibrium at which the direction of motion does not reverse.
      - id: long-run-limit
        title: Where a solution ends up
        skill: 4
        variants:
          - {a: 2, b: 5, s: 4}
          - {a: 3, b: 7, s: -2}
          - {a: 1, b: 6, s: 5}
        prompt: |
          A solution of this equation has $y(0) = @{s}$. Find its limit as $t \to \infty$.
          $$\frac{dy}{dt} = (y^2 - @{a^2})(y - @{b})$$
        number:
          answer: a
          slips:
            - value: b
              why: That equilibrium is unstable. Solutions just below it move down, away from it.
            - value: -a
              why: That equilibrium is unstable. Solutions just above it move up, away from it.
        verify: 'near(answer, ode(f(t, y) = (y^2 - a^2)*(y - b), 0, s, 2), 1e-4)'
        steps:
          - title: Place the start among the equilibria
            text: |
              The rate is zero at $-@{a}$, $@{a}$ and $@{b}$. The solution cannot cross these constant solutions, so it stays between $@{s > a ? a : -a}$ and $@{s > a ? b : a}$.
          - title: Find its direction
            text: |
              The rate keeps one sign on that interval, so the starting rate is enough.
              $$(@{s^2} - @{a^2})(@{s} - @{b}) = @{(s^2 - a^2) * (s - b)}$$
          - title: Follow it to the end of the interval
            text: |
              The solution @{s > a ? "falls" : "rises"} forever without passing the next equilibrium, so its limit is @{a}. It started closer to the other end, but that end repels it.
        takeaway: A solution goes to the next equilibrium in its direction of motion, which need not be the nearest one.
      - id: shape-at-level-mark
        title: The shape of a solution at a level mark
        skill: 3
        kind: chain
        variants:
          - {a: 2, b: 3, k: 4}
          - {a: 3, b: 2, k: 6}
          - {a: 1, b: 4, k: 5}
        let:
          c: a * b^2 - k * a^2
        prompt: |
          A solution of this equation passes through $(@{a}, @{b})$. Find $y''(@{a})$.
          $$y' = xy^2 - @{k}x^2 @{term(-c)}$$
        number:
          answer: b^2 - 2 * k * a
          slips:
            - value: b^2 + 2 * a * b - 2 * k * a
              why: That differentiates $y^2$ as $2y$, without the factor $y'$ from the chain rule.
            - value: '0'
              why: The slope is zero at this point, but it does not stay zero as the solution moves on.
        verify: 'F(t, y) = t*y^2 - k*t^2 - a*b^2 + k*a^2; near(answer, (ode(F, a, b, a + 0.001) - 2*b + ode(F, a, b, a - 0.001))/1e-6, 1e-3)'
        steps:
          - title: Read the slope from the equation
            text: |
              At the given point, the field's mark is level.
              $$y' = @{a * b^2} - @{k * a^2} @{signed(-c)} = 0$$
          - title: Differentiate the equation along the solution
            text: |
              Both $x$ and $y$ change, so $xy^2$ needs the product and chain rules.
              $$y'' = y^2 + 2xyy' - @{2 * k}x$$
          - title: Put in the point and its slope
            text: |
              The middle term vanishes, because $y' = 0$.
              $$y'' = @{b^2} - @{2 * k * a} = @{b^2 - 2 * k * a}$$
              So the solution has a local @{b^2 > 2 * k * a ? "minimum" : "maximum"} here.
        takeaway: Differentiating an equation reveals how its solutions bend, with no need to solve it.
      - id: line-that-attracts
        title: The line that solutions approach
        skill: 3
        kind: chain
        variants:
          - {a: 2, b: 2, X: 20}
          - {a: 3, b: 2, X: 30}
          - {a: 2, b: 4, X: 50}
        prompt: |
          Every solution of $y' = @{a}x - @{b}y$ approaches one straight line, which is itself a solution. Use it to find $y(@{X})$ for the solution with $y(0) = 2$.
        figures:
          - alt: The marks fall steeply at the upper left and rise steeply at the lower right, funneling into a rising band.
            plot: |
              x -2..3 "x" step=1
              y -2..3 "y" step=1
              axes nogrid
              slopes @{a}*x - @{b}*y step=0.5
              point 0,2
        number:
          answer: a * X / b - a / b^2
          decimals: 3
          slips:
            - value: a * X / b
              why: That uses the line on which the marks are level. A rising line cannot follow level marks.
            - value: a * X / b + 2
              why: That draws the line through the starting point. The effect of the start dies away.
        verify: 'near(answer, iterate(f(y, k) = y + 0.05*(a*0.05*(k - 1) - b*y), 2, 20*X), 1e-6)'
        steps:
          - title: Substitute a general line
            text: |
              The line $y = mx + c$ follows the marks only if its own slope equals the field's at every $x$.
              $$m = (@{a} - @{b}m)x - @{b}c$$
          - title: Match like terms
            text: |
              The term in $x$ must vanish, so $m = @{a / b}$. The constants then give $c = -m/@{b} = @{-a / b^2}$.
          - title: Follow the line instead of the solution
            text: |
              The gap $g$ between them obeys $g' = -@{b}g$, so by $x = @{X}$ it has shrunk by the factor $e^{-@{b * X}}$.
              $$y \approx @{a * X / b} - @{a / b^2} = @{fix(a * X / b - a / b^2, 3)}$$
        takeaway: A line is a solution where the field's slope equals the line's own slope.
  - id: uniqueness-and-euler
    title: Uniqueness and Euler's Method
    cards:
      - title: When one point fixes one solution
        text: |
          If $f$ and $\partial f/\partial y$ are continuous near a point, then $y' = f(x, y)$ has exactly one solution through it, at least for a short while. Where this holds, two solutions can never meet.

          It fails for $y' = 2\sqrt{|y|}$ at $y = 0$. Both $y = 0$ and $y = x|x|$ pass through the origin.

          A linear equation, written as $y' + p(x)y = q(x)$, promises more. Its solution lasts across the whole interval, around the starting point, on which $p$ and $q$ are both continuous.
      - title: Follow the tangent in short steps
        text: |
          **Euler's method** holds the slope fixed for a step of width $h$, then reads a new slope at the point that it has reached.
          $$y_{n+1} = y_n + h\,f(x_n, y_n)$$
          Take $y' = y$ with $y(0) = 1$ and $h = 0.5$. The slope 1 leads to 1.5, and then the slope 1.5 leads to 2.25. The true value is $y(1) \approx 2.72$. The estimate is low because the solutions bend upward, away from their tangents.
        figures:
          - alt: Two straight steps start on a rising curve and fall farther and farther below it.
            plot: |
              x 0..1.25 "x" step=0.25
              y 0..3 "y" step=1
              axes height=140
              fn exp(x) on=0..1 "true" at=0.8 above-left
              line 0,1 0.5,1.5 1,2.25 "Euler" at=0.8 below-right
              point 0.5,1.5
              point 1,2.25
    problems:
      - id: two-euler-steps
        title: Two steps along tangents
        skill: 6
        variants:
          - {k: 2, s: 2}
          - {k: 3, s: 1}
          - {k: 6, s: 2}
        let:
          m: k - s^2
          Y: s + m / 2
          n: 1.5 * k - Y^2
        prompt: |
          For $y' = @{k}x - y^2$ with $y(1) = @{s}$, what estimate of $y(2)$ does Euler's method give with a step of $h = 0.5$?
        number:
          answer: Y + n / 2
          slips:
            - value: s + m
              why: That keeps the starting slope for both steps.
            - value: Y + (k - Y^2) / 2
              why: That updates $y$ for the second slope, but leaves $x$ at 1.
        verify: 'near(answer, iterate(f(y, j) = y + 0.5*(k*(0.5 + 0.5*j) - y^2), s, 2))'
        steps:
          - title: Step along the starting tangent
            text: |
              At $(1, @{s})$, the slope is $@{k} - @{s^2} = @{m}$.
              $$y_1 = @{s} + 0.5 \times @{par(m)} = @{Y}$$
          - title: Read a new slope where you land
            text: |
              Both coordinates have changed, to $(1.5, @{Y})$.
              $$@{k} \times 1.5 - @{Y}^2 = @{n}$$
          - title: Step again
            text: |
              This reaches $x = 2$.
              $$y_2 = @{Y} + 0.5 \times @{par(n)} = @{Y + n / 2}$$
        takeaway: Each Euler step uses the slope at its own left end, with both coordinates updated.
      - id: where-uniqueness-may-fail
        title: A starting point with no guarantee
        skill: 5
        variants:
          - {a: 2, b: 5}
          - {a: 3, b: 1}
        prompt: |
          For which initial condition does the existence and uniqueness theorem **fail** to guarantee a unique solution nearby?
          $$y' = \sqrt[3]{x - @{a}}\ \sqrt[3]{y - @{b}}$$
        choice:
          right: $y(0) = @{b}$
          wrong:
            - text: $y(@{a}) = 0$
              why: The partial derivative in $x$ is unbounded there, but the theorem asks only about the one in $y$.
            - text: $y(0) = 0$
              why: Both roots have negative inputs there, but cube roots of negative numbers are real and smooth.
            - text: $y(@{b}) = @{a}$
              why: That puts @{b} in the place of $x$. The trouble lies where $y$ has that value.
        steps:
          - title: Check the right side itself
            text: |
              Cube roots are continuous for all real inputs, so some solution passes through every point.
          - title: Differentiate with respect to the unknown
            text: |
              Uniqueness depends on how sharply the slope changes with height.
              $$\frac{\partial f}{\partial y} = \frac{\sqrt[3]{x - @{a}}}{3(y - @{b})^{2/3}}$$
          - title: Find where that derivative breaks down
            text: |
              It is continuous everywhere off the line $y = @{b}$, even at $x = @{a}$. Only $y(0) = @{b}$ starts on that line.
        takeaway: The uniqueness test differentiates with respect to the unknown, never the independent variable.
      - id: guaranteed-interval
        title: How far a solution must last
        skill: 5
        kind: chain
        variants:
          - {a: 4, b: 1, s: 2}
          - {a: 5, b: 2, s: 3}
          - {a: 6, b: 3, s: 5}
        prompt: |
          What is the largest open interval on which the theorem for linear equations guarantees a unique solution with $y(@{s}) = 9$?
          $$(x^2 - @{a^2})y' + xy = \frac{1}{x - @{b}}$$
        choice:
          show: '$@{it[1]} < x < @{it[2]}$'
          right: {value: '[b, a]'}
          wrong:
            - value: '[-a, a]'
              why: That overlooks the break in the right side at $x = @{b}$.
            - value: '[b, 99]'
              text: $x > @{b}$
              why: That checks the coefficients before dividing by $x^2 - @{a^2}$.
            - value: '[a, 99]'
              text: $x > @{a}$
              why: That interval contains the initial height 9. It must contain the initial $x$.
        verify: 'bad(u) = (u^2 - a^2)*(u - b) == 0; answer[1] < s and s < answer[2] and countOf(bad, answer[1] + 1, answer[2] - 1) == 0'
        steps:
          - title: Put the equation in standard form
            text: |
              The theorem needs $y'$ to have the coefficient 1.
              $$\begin{aligned} p &= \frac{x}{x^2 - @{a^2}} \\ q &= \frac{1}{(x - @{b})(x^2 - @{a^2})} \end{aligned}$$
          - title: List every break in either function
            text: |
              The denominators vanish at $-@{a}$, $@{b}$ and $@{a}$, which cut the axis into four intervals.
          - title: Take the interval that holds the start
            text: |
              The condition is given at $x = @{s}$, so the interval is $@{b} < x < @{a}$. The height 9 plays no part.
        takeaway: For a linear equation, the coefficients and the starting $x$ give a guaranteed interval before any solving.
      - id: largest-decaying-step
        title: A step too long to be trusted
        skill: 6
        kind: chain
        variants:
          - {k: 8, c: 3}
          - {k: 20, c: 5}
          - {k: 5, c: 4}
        prompt: |
          The solution of $y' = @{k * c} - @{k}y$ with $y(0) = 0$ settles to an equilibrium. Euler's estimates converge to it exactly when the step satisfies $0 < h < H$. Find $H$.
        number:
          answer: 2 / k
          slips:
            - value: 1 / k
              why: Beyond that step the estimates overshoot, but for a while their swings still shrink.
            - value: 2 / (k * c)
              why: That uses the starting slope. The error's growth depends on the coefficient of $y$.
        verify: 'abs(iterate(f(y) = y + 0.99*answer*k*(c - y), 0, 400) - c) < 0.01 and abs(iterate(g(y) = y + 1.01*answer*k*(c - y), 0, 400) - c) > 10'
        steps:
          - title: Measure from the equilibrium
            text: |
              The rate is zero at $y = @{c}$. The gap $g = y - @{c}$ obeys $g' = -@{k}g$.
          - title: See what one step does to the gap
            text: |
              Adding $h$ times the slope multiplies the gap by a fixed number.
              $$g_{n+1} = (1 - @{k}h)\,g_n$$
          - title: Require the gap to shrink
            text: |
              The multiplier may be negative, as long as its size is below 1. From $1 - @{k}h > -1$,
              $$H = \frac{2}{@{k}} = @{2 / k}$$
        takeaway: The faster a true solution decays, the shorter the step that Euler's method needs to stay stable.
      - id: trapped-between-solutions
        title: Bounds from known solutions
        skill: 5
        kind: chain
        variants:
          - {a: 2, s: 1, X: 3}
          - {a: 3, s: 2, X: 4}
          - {a: 4, s: 1, X: 5}
        prompt: |
          In $y' = f(x, y)$, both $f$ and $\partial f/\partial y$ are continuous everywhere. Two solutions are $y = x$ and $y = x^2 + @{a}$. A third has $y(0) = @{s}$. Which statement about its value $Y = y(@{X})$ **must** be true?
        figures:
          - alt: A parabola lies wholly above a rising line. The point (0, @{s}) is between them.
            plot: |
              x -2..3 "x" step=1
              y -2..8 "y" step=2
              axes height=150 nogrid
              fn x blue
              fn x^2 + @{a} blue
              point 0,@{s}
        choice:
          show: '$@{it[1]} < Y < @{it[2]}$'
          right: {value: '[X, X^2 + a]'}
          wrong:
            - value: '[0, a]'
              why: Those are the bounds at $x = 0$. The two known solutions rise, and carry the third up with them.
            - value: '[X + s, X^2 + a]'
              why: That assumes the gap above the line cannot shrink. Solutions may draw together, so long as they never meet.
            - value: '[X, X^2 + s]'
              why: That assumes the gap below the parabola cannot shrink. It only has to stay positive.
        verify: 'low = ode(f(t, w) = -9*w*(1 - w), 0, s/a, X); high = ode(g(t, w) = 9*w*(1 - w), 0, s/a, X); near(answer[1], X + low*(X^2 + a - X), 1e-4) and near(answer[2], X + high*(X^2 + a - X), 1e-4)'
        steps:
          - title: Compare the three solutions at the start
            text: |
              At $x = 0$ the known solutions have the values 0 and @{a}, so the third starts strictly between them.
          - title: Ask whether it could get out
            text: |
              To leave, it would have to meet one of them. Two different solutions would then pass through one point, which uniqueness forbids.
          - title: Read the bounds at the new point
            text: |
              At $x = @{X}$, the line is at @{X} and the parabola is at @{X^2 + a}. Nothing narrower is certain, since $f$ could steer the solution as close as we like to either one.
        takeaway: Where solutions are unique, each known solution is a fence that the others cannot cross.
