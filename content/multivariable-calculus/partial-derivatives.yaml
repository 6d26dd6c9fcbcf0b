skills:
  - Connect a function of two variables with its level curves
  - Decide whether a limit in two variables exists
  - Find first, second and mixed partial derivatives
  - Estimate a value with a tangent plane
  - Use the chain rule with several intermediate variables
  - Differentiate a function that is defined implicitly
lessons:
  - id: level-curves-and-limits
    title: Level Curves and Limits
    cards:
      - title: A map of equal values
        text: |
          A **level curve** of $f$ is the set where $f(x, y)$ equals one constant $c$. To recognize it, undo any outer function and clear the fractions. For $f = \sqrt{y - x^2}$, the level $c$ is the parabola $y = x^2 + c^2$.

          When the levels go up in equal steps, their spacing shows the steepness. Crowded curves mean a steep graph. Here the curves spread out as $f$ grows, so the graph flattens.
        figures:
          - alt: The level curves for 0, 1 and 2 are parabolas with vertices at heights 0, 1 and 4.
            plot: |
              x -2.5..2.5 "x" step=1
              y -1..7 "y" bare
              axes height=150 nogrid
              fn x^2 "0" blue at=1.5 below-right
              fn x^2 + 1 "1" blue at=1.2 above-left
              fn x^2 + 4 "2" blue at=1 above-left
      - title: Every approach must agree
        text: |
          A limit at the origin exists only if $f$ nears the same value along **every** path, curved ones included. Two paths that disagree disprove it. For example, $x^2/(x^2 + y^2)$ is 1 on the $x$-axis and 0 on the $y$-axis.

          Agreeing paths prove nothing. To prove a limit, put $x = r\cos\theta$ and $y = r\sin\theta$, and find a bound that shrinks with $r$ whatever $\theta$ does.
          $$\left|\frac{y^3}{x^2 + y^2}\right| = r|\sin^3\theta| \le r$$
          So this quotient approaches 0.
    problems:
      - id: shapes-of-level-curves
        title: The shapes of four level curves
        skill: 1
        variants:
          - {k: 4}
          - {k: 6}
        prompt: |
          Match each function to the kind of curve on which $f(x, y) = 2$.
        match:
          - left: $\ln(x^2 + @{k}y^2)$
            right: A noncircular ellipse
            why: The level is $x^2 + @{k}y^2 = e^2$, with unequal coefficients.
          - left: $e^{@{k}xy}$
            right: A hyperbola
            why: Taking logarithms makes the product $xy$ a positive constant.
          - left: $\dfrac{@{k}x}{x^2 + y^2}$
            right: A circle
            why: Clearing the fraction gives $x^2 + y^2 = @{k / 2}x$, with the origin left out.
          - left: $\dfrac{@{k}y}{x^2 + 1}$
            right: A parabola
            why: Clearing the fraction makes $y$ a quadratic function of $x$.
        steps:
          - title: Undo the outer functions
            text: |
              A logarithm or an exponential is constant exactly when its input is.
              $$x^2 + @{k}y^2 = e^2, \quad @{k}xy = \ln 2$$
              These are an ellipse and a hyperbola.
          - title: Clear the fractions
            text: |
              Set each quotient equal to 2, multiply by its denominator, and halve.
              $$@{k / 2}x = x^2 + y^2, \quad @{k / 2}y = x^2 + 1$$
          - title: Count the squared variables
            text: |
              With only $x$ squared, we have a parabola. With both squared equally, completing the square shows a circle.
              $$(x - @{k / 4})^2 + y^2 = @{k^2 / 16}$$
        takeaway: A one-to-one outer function changes the labels on level curves, but not their shapes.
      - id: spacing-of-rings
        title: Reading the spacing of rings
        skill: 1
        variants:
          - {p: 0.5, key: bowl, gap: get closer together}
          - {p: 1, key: cone, gap: stay evenly spaced}
          - {p: 2, key: root, gap: get farther apart}
        prompt: |
          From the inside out, these circles are the level curves $f = 1$, 2, 3 and 4. With $k$ a positive constant, which could be $f(x, y)$?
        figures:
          - alt: Four circles are centered at the origin. Going outward, they @{gap}.
            plot: |
              x -7..7 "x" bare
              y -4.5..4.5 "y" bare
              axes equal nogrid
              polar 4*0.25^@{p} blue
              polar 4*0.5^@{p} blue
              polar 4*0.75^@{p} blue
              polar 4 blue
        choice:
          pick: key
          options:
            - id: bowl
              text: $k(x^2 + y^2)$
              why: This bowl gets steeper outward, so its circles would crowd together.
            - id: cone
              text: $k\sqrt{x^2 + y^2}$
              why: This cone has a constant slope, so its circles would be evenly spaced.
            - id: root
              text: $k\sqrt[4]{x^2 + y^2}$
              why: This graph flattens outward, so its circles would spread apart.
            - id: spike
              text: $k/\sqrt{x^2 + y^2}$
              why: This function falls with distance, so its highest level would be the innermost circle.
        verify: 'q = answer == "bowl" ? 2 : (answer == "cone" ? 1 : (answer == "root" ? 0.5 : -1)); near((3^p)^q, 3)'
        steps:
          - title: Write each candidate in terms of distance
            text: |
              With $r = \sqrt{x^2 + y^2}$, the candidates are $kr^2$, $kr$, $k\sqrt{r}$ and $k/r$. All have circular level curves, but $k/r$ decreases outward.
          - title: Turn the spacing into steepness
            text: |
              Each gap is a rise of 1. Going outward the circles @{gap}, so the slope @{p < 1 ? "increases" : (p > 1 ? "decreases" : "is constant")}.
          - title: Choose the profile with that slope
            text: |
              The slope of $kr^2$ grows with $r$, that of $kr$ is constant, and that of $k\sqrt{r}$ shrinks. So $f$ is proportional to @{p < 1 ? "the square of the distance" : (p > 1 ? "the square root of the distance" : "the distance itself")}.
        takeaway: Functions with level curves of the same shape are told apart by the spacing.
      - id: limit-with-a-root
        title: A limit with a root underneath
        skill: 2
        kind: chain
        variants:
          - {a: 2, k: 3}
          - {a: 3, k: 5}
          - {a: 5, k: 2}
        prompt: |
          Find the limit of this function as $(x, y) \to (0, 0)$.
          $$\frac{@{k}x^2 + @{k}y^2 + x^3}{\sqrt{x^2 + y^2 + @{a^2}} - @{a}}$$
        number:
          answer: 2 * a * k
          slips:
            - value: '0'
              why: The numerator approaches 0, but the denominator does so just as fast.
            - value: a * k
              why: That takes the conjugate to approach @{a}. Both of its terms approach @{a}.
        verify: 'f(u, v) = (k*u^2 + k*v^2 + u^3)/(sqrt(u^2 + v^2 + a^2) - a); near(answer, f(0.001, 0.002), 1e-3) and near(answer, f(-0.001, 0), 1e-3)'
        steps:
          - title: Rewrite the function using distance from the origin
            text: |
              In polar coordinates, every approach has $r \to 0$.
              $$\frac{r^2(@{k} + r\cos^3\theta)}{\sqrt{r^2 + @{a^2}} - @{a}}$$
          - title: Clear the root from the denominator
            text: |
              Multiplying the top and bottom by the conjugate makes the denominator $r^2$, which cancels.
              $$(@{k} + r\cos^3\theta)(\sqrt{r^2 + @{a^2}} + @{a})$$
          - title: Check that the angle cannot matter
            text: |
              The only term with $\theta$ has size at most $r$, so it vanishes along every path.
              $$@{k}(@{a} + @{a}) = @{2 * a * k}$$
        takeaway: A limit is proved when everything that depends on the angle is bounded by something that shrinks with $r$.
      - id: which-limit-exists
        title: The one limit that exists
        skill: 2
        variants:
          - {k: 3}
          - {k: 5}
        prompt: |
          Which function has a finite limit as $(x, y) \to (0, 0)$?
        choice:
          right: $\dfrac{@{k}xy}{\sqrt{x^2 + y^2}}$
          wrong:
            - text: $\dfrac{@{k}xy}{x^2 + y^2}$
              why: It is 0 on both axes, but it equals @{k / 2} all along $y = x$.
            - text: $\dfrac{@{k}(x + y)}{\sqrt{x^2 + y^2}}$
              why: It is @{k} on both positive axes, but $-@{k}$ on the negative ones.
            - text: $\dfrac{@{k}x^2y^2}{x^4 + y^4}$
              why: The top has a high degree, but so has the bottom. It is 0 on the axes and @{k / 2} along $y = x$.
        steps:
          - title: Compare how fast the top and bottom shrink
            text: |
              In polar coordinates, each $x$ or $y$ brings a factor of $r$, and so does $\sqrt{x^2 + y^2}$. In three of the quotients, all the factors of $r$ cancel.
          - title: Rule out the functions of the angle alone
            text: |
              Those three are constant on each ray from the origin. Each has one value on the positive $x$-axis and another on the ray $\theta = \pi/4$, so none has a limit.
          - title: Bound the remaining function
            text: |
              One factor of $r$ survives in it.
              $$\frac{@{k}xy}{\sqrt{x^2 + y^2}} = @{k}r\cos\theta\sin\theta$$
              Its size is at most $@{k}r$, so its limit is 0.
        takeaway: Agreement along the two axes says nothing about the directions between them.
      - id: path-that-breaks-limit
        title: A path that exposes a missing limit
        skill: 2
        kind: chain
        variants:
          - {m: 3}
          - {m: 4}
          - {m: 5}
        prompt: |
          This function approaches 0 along the $x$-axis. Approaching the origin along which path shows that it has no limit there?
          $$f(x, y) = \frac{x^@{m}y}{x^{@{2 * m}} + y^2}$$
        choice:
          show: '$y = x^{@{it}}$'
          right: {value: m}
          wrong:
            - value: '1'
              text: $y = x$
              why: On this line $f$ behaves like $x^@{m - 1}$, so it approaches 0 again.
            - value: 2 * m
              why: That matches $y$ to $x^{@{2 * m}}$, but it is $y^2$ that must match. Here $f$ behaves like $x^@{m}$.
            - value: '2'
              why: On this parabola the top has degree @{m + 2} and the bottom behaves like $x^4$, so $f$ approaches 0.
        verify: 'u = 1e-4; u^m*u^answer/(u^(2*m) + u^(2*answer)) > 0.1'
        steps:
          - title: Look for a single quantity that controls the function
            text: |
              Divide the top and bottom by $x^{@{2 * m}}$, and write $w = y/x^@{m}$.
              $$f = \frac{w}{1 + w^2}$$
          - title: See which paths give zero again
            text: |
              On $y = x^p$, we have $w = x^{p - @{m}}$. If $p > @{m}$ this approaches 0, and if $p < @{m}$ it is unbounded. In both cases $f \to 0$.
          - title: Hold that quantity steady
            text: |
              On $y = x^@{m}$ we have $w = 1$, so $f = \tfrac12$ all the way in. That disagrees with the value along the $x$-axis.
        takeaway: To break a limit, try the path on which the terms of the denominator are the same size.
  - id: partials-and-tangent-planes
    title: Partial Derivatives and Tangent Planes
    cards:
      - title: Change one variable at a time
        text: |
          The **partial derivative** $f_x$ is the slope in the $x$-direction, found by treating $y$ as a constant. Differentiating again gives $f_{xx}$, which says how that slope changes with $x$, and the mixed partial $f_{xy}$, which says how it changes with $y$.

          For $f = x^3y^2$, we get $f_x = 3x^2y^2$ and $f_y = 2x^3y$. Both lead to
          $$f_{xy} = f_{yx} = 6x^2y$$
          Mixed partials agree whenever they are continuous, so you may choose the easier order.
      - title: Up close, a smooth graph is a plane
        text: |
          For small steps $\Delta x$ and $\Delta y$, each variable contributes its own slope times its own step.
          $$\Delta f \approx f_x\,\Delta x + f_y\,\Delta y$$
          The slopes are evaluated at the starting point. Adding this change to the starting value gives the height of the **tangent plane**.

          At $(2, 3)$, the function $f = x^2y$ has the value 12, with $f_x = 12$ and $f_y = 4$. So $f(2.1, 2.8)$ is about
          $$12 + 1.2 - 0.8 = 12.4$$
          The true value is 12.348.
    problems:
      - id: mixed-partial-with-log
        title: A mixed partial derivative
        skill: 3
        variants:
          - {a: 2, k: 3}
          - {a: 3, k: 2}
          - {a: 2, k: 2}
        let:
          S: a + k
        prompt: |
          For $f(x, y) = x^2\ln(x + @{k}y)$, find $f_{xy}(@{a}, 1)$ as a decimal.
        number:
          answer: k * (2 * a * S - a^2) / S^2
          slips:
            - value: 2 * k * a / S
              why: That holds $x + @{k}y$ constant while differentiating with respect to $x$.
            - value: (2 * a * S - a^2) / S^2
              why: That misses the inner derivative @{k} when differentiating with respect to $y$.
        verify: 'f(u, v) = u^2*log(u + k*v); h = 0.001; near(answer, (f(a + h, 1 + h) - f(a + h, 1 - h) - f(a - h, 1 + h) + f(a - h, 1 - h))/(4*h^2), 1e-4)'
        steps:
          - title: Choose the easier variable to start with
            text: |
              The function is smooth here, so the order is free. The variable $y$ appears only once, and needs no product rule.
              $$f_y = \frac{@{k}x^2}{x + @{k}y}$$
          - title: Differentiate in the other variable
            text: |
              Both the top and bottom contain $x$, so use the quotient rule.
              $$f_{xy} = \frac{@{2 * k}x(x + @{k}y) - @{k}x^2}{(x + @{k}y)^2}$$
          - title: Evaluate at the point
            text: |
              There $x + @{k}y = @{S}$.
              $$\frac{@{2 * k * a * S} - @{k * a^2}}{@{S^2}} = @{k * (2 * a * S - a^2) / S^2}$$
        takeaway: For a mixed partial of a smooth function, start with the variable that appears less often.
      - id: estimate-a-root
        title: Estimating from a nearby point
        skill: 4
        variants:
          - {p: 0.06, q: -0.03}
          - {p: -0.09, q: 0.05}
          - {p: 0.12, q: -0.08}
        prompt: |
          Use the tangent plane of $f(x, y) = \sqrt{x^2 + y^3}$ at $(1, 2)$ to estimate $f(@{round(1 + p, 6)}, @{round(2 + q, 6)})$.
        number:
          answer: round(3 + p / 3 + 2 * q, 6)
          slips:
            - value: 3 + 2 * p + 12 * q
              why: That differentiates only the expression under the root, leaving out the divisor $2f$.
            - value: 3 + abs(p) / 3 + 2 * abs(q)
              why: That treats both steps as increases, but one of the variables goes down.
        verify: 'near(answer, 3 + slope(g(t) = sqrt((1 + p*t)^2 + (2 + q*t)^3), 0), 1e-5)'
        steps:
          - title: Find the value and slopes at the base point
            text: |
              The value is $f = \sqrt{9} = 3$. The chain rule divides each inner derivative by twice the root.
              $$f_x = \frac{2x}{2f} = \frac13, \quad f_y = \frac{3y^2}{2f} = 2$$
          - title: Find the two steps
            text: |
              Each is the new value minus the old, so $\Delta x = @{p}$ and $\Delta y = @{q}$.
          - title: Add both contributions to the value
            text: |
              Each step is multiplied by its own slope.
              $$3 + \frac{@{p}}{3} + 2(@{q}) = @{round(3 + p / 3 + 2 * q, 6)}$$
        takeaway: A tangent plane adds the separate effects of small changes, each with its sign.
      - id: signs-from-contours
        title: Signs of derivatives on a contour map
        skill: 3
        kind: chain
        variants:
          - {X: [1, 1.9, 3.3, 5.5], Z: [40, 30, 20, 10], key: np}
          - {X: [1, 3.2, 4.6, 5.5], Z: [40, 30, 20, 10], key: nn}
          - {X: [1, 1.9, 3.3, 5.5], Z: [10, 20, 30, 40], key: pn}
        let:
          up: Z[2] - Z[1]
          wide: X[4] - X[3] - X[2] + X[1]
        prompt: |
          The map shows level curves of a smooth function $f$. Which signs does it suggest at the point $P$?
        figures:
          - alt: 'From left to right, four nearly vertical level curves are labeled @{Z[1]}, @{Z[2]}, @{Z[3]} and @{Z[4]}. The gaps between them @{wide > 0 ? "widen" : "narrow"} toward the right. P lies in the middle gap.'
            plot: |
              x 0..6.5 "x" bare
              y 0..4.6 "y" bare
              axes height=140 nogrid
              param @{X[1]} + 0.08*(t - 2)^2, t on=0.2..3.8 blue
              param @{X[2]} + 0.08*(t - 2)^2, t on=0.2..3.8 blue
              param @{X[3]} + 0.08*(t - 2)^2, t on=0.2..3.8 blue
              param @{X[4]} + 0.08*(t - 2)^2, t on=0.2..3.8 blue
              text @{X[1]}+0.3,4.2 "@{Z[1]}"
              text @{X[2]}+0.3,4.2 "@{Z[2]}"
              text @{X[3]}+0.3,4.2 "@{Z[3]}"
              text @{X[4]}+0.3,4.2 "@{Z[4]}"
              point @{X[2]}+0.7,2 "P" above
        choice:
          pick: key
          options:
            - id: pp
              text: $f_x > 0$ and $f_{xx} > 0$
              why: That needs values that rise to the right, on curves that get closer together.
            - id: pn
              text: $f_x > 0$ and $f_{xx} < 0$
              why: That needs values that rise to the right, on curves that get farther apart.
            - id: np
              text: $f_x < 0$ and $f_{xx} > 0$
              why: That needs values that fall to the right, on curves that get farther apart.
            - id: nn
              text: $f_x < 0$ and $f_{xx} < 0$
              why: That needs values that fall to the right, on curves that get closer together.
        verify: 's(j) = (Z[j + 1] - Z[j])/(X[j + 1] - X[j]); answer == (s(2) > 0 ? (s(3) > s(1) ? "pp" : "pn") : (s(3) > s(1) ? "np" : "nn"))'
        steps:
          - title: Walk through the point with y held fixed
            text: |
              Moving right, you pass from the level @{Z[2]} to the level @{Z[3]}. So $f_x$ is @{up > 0 ? "positive" : "negative"}.
          - title: See how the steepness changes
            text: |
              Each gap is a change of 10. The gaps @{wide > 0 ? "widen" : "narrow"} toward the right, so the graph is getting @{wide > 0 ? "flatter" : "steeper"}.
          - title: Combine the steepness with the sign
            text: |
              A @{up > 0 ? "positive" : "negative"} slope that moves @{wide > 0 ? "toward" : "away from"} zero is @{up * wide < 0 ? "increasing" : "decreasing"}. So $f_{xx}$ is @{up * wide < 0 ? "positive" : "negative"}.
        takeaway: Contour spacing shows the size of a slope, so a second derivative needs the slope's sign as well.
      - id: decay-of-heat-pattern
        title: How fast a heat pattern fades
        skill: 3
        kind: chain
        variants:
          - {a: 2, b: 3, k: 4}
          - {a: 4, b: 2, k: 3}
          - {a: 5, b: 3, k: 2}
        prompt: |
          The temperature of a plate obeys $u_t = @{k}(u_{xx} + u_{yy})$. For what constant $c$ is this a solution?
          $$u = e^{-ct}\sin(@{a}x)\cos(@{b}y)$$
        number:
          answer: k * (a^2 + b^2)
          slips:
            - value: k * (a + b)
              why: That brings out each inner factor once. A second derivative brings it out twice.
            - value: k * (a^2 - b^2)
              why: That gives the two second derivatives opposite signs. The sine and the cosine both return negated.
            - value: -k * (a^2 + b^2)
              why: That is the whole coefficient of $t$ in the exponent, which is written as $-c$.
        verify: 'U(p, q) = sin(a*p)*cos(b*q); near(-answer*U(0.3, 0.2), k*(slope(f(s) = U(s, 0.2), 0.3, 2) + slope(g(s) = U(0.3, s), 0.2, 2)), 1e-3)'
        steps:
          - title: Differentiate with respect to time
            text: |
              The sine and cosine are constants for this purpose, so $u_t = -cu$.
          - title: Differentiate twice in each direction
            text: |
              Two derivatives bring back a sine or cosine with a minus sign and the square of its inner factor.
              $$u_{xx} = -@{a^2}u, \quad u_{yy} = -@{b^2}u$$
          - title: Make the two sides agree
            text: |
              Both sides are multiples of $-u$, so their coefficients must match.
              $$c = @{k}(@{a^2} + @{b^2}) = @{k * (a^2 + b^2)}$$
        takeaway: In a product with one factor for each variable, a partial derivative touches only its own factor.
      - id: plane-from-two-curves
        title: A surface known only along two curves
        skill: 4
        kind: chain
        variants:
          - {c: 5, p: 7, q: 3}
          - {c: 8, p: 2, q: 12}
          - {c: 4, p: 9, q: -3}
        let:
          A: (p + q) / 2
          B: (p - q) / 2
        prompt: |
          The graph of a differentiable function $z = f(x, y)$ contains both of these curves.
          $$\langle 1 + t,\ 2 + t,\ @{c} + @{p}t + t^2 \rangle$$
          $$\langle 1 + s,\ 2 - s,\ @{c} @{term(q, "s")} \rangle$$
          Use the tangent plane at $(1, 2)$ to estimate $f(1.1, 2.2)$.
        number:
          answer: round(c + 0.1 * A + 0.2 * B, 6)
          slips:
            - value: c + 0.1 * p + 0.2 * q
              why: That takes the curves' rates of climb as $f_x$ and $f_y$, but both $x$ and $y$ change along each curve.
            - value: c + 0.1 * B + 0.2 * A
              why: That pairs each slope with the other variable's step.
        verify: 'abs(det([[1, 1, p], [1, -1, q], [0.1, 0.2, answer - c]])) < 1e-9'
        steps:
          - title: Find two directions in the tangent plane
            text: |
              Both curves pass through $(1, 2, @{c})$ when their parameters are 0. Their tangents there, $@{vec([1, 1, p])}$ and $@{vec([1, -1, q])}$, lie in the plane.
          - title: Solve for the two slopes
            text: |
              In the plane, the rise is $f_x\,\Delta x + f_y\,\Delta y$.
              $$f_x + f_y = @{p}, \quad f_x - f_y = @{q}$$
              Adding and subtracting give $f_x = @{A}$ and $f_y = @{B}$.
          - title: Step to the new point
            text: |
              Here $\Delta x = 0.1$ and $\Delta y = 0.2$.
              $$@{c} + @{A}(0.1) @{signed(B)}(0.2) = @{round(c + 0.1 * A + 0.2 * B, 6)}$$
        takeaway: The tangents of any two curves that cross at an angle on a smooth surface determine its tangent plane.
  - id: chain-rule-and-implicit
    title: The Chain Rule and Implicit Functions
    cards:
      - title: Add up every route
        text: |
          If $f$ depends on $x$ and $y$, and both depend on $t$, a change in $t$ reaches $f$ by two routes. Multiply the rates along each route, then add.
          $$\frac{df}{dt} = f_x\,\frac{dx}{dt} + f_y\,\frac{dy}{dt}$$
          For $g(t) = f(t^3, 5t)$, we get $g'(2) = 12f_x + 5f_y$, with both partials evaluated at $(8, 10)$.

          The partials $f_x$ and $f_y$ depend on $x$ and $y$ too. Differentiating them again takes the same rule.
        figures:
          - alt: Arrows lead from t to x and to y, and from each of those to f.
            diagram: |
              height 110
              text 0,0 "t"
              text 3,1.3 "x"
              text 3,-1.3 "y"
              text 6,0 "f"
              arrow 0.4,0.2 2.6,1.15 blue
              arrow 3.4,1.15 5.6,0.2 blue
              arrow 0.4,-0.2 2.6,-1.15 orange
              arrow 3.4,-1.15 5.6,-0.2 orange
      - title: Changes that must cancel
        text: |
          An equation $F(x, y, z) = c$ ties $z$ to $x$ and $y$. If $x$ changes while $y$ is held fixed, $z$ must move so that $F$ stays constant. The chain rule gives $F_x + F_z z_x = 0$, so wherever $F_z \ne 0$,
          $$\frac{\partial z}{\partial x} = -\frac{F_x}{F_z}$$
          On $xy + z + z^5 = 8$ at $(2, 3, 1)$, we have $F_x = 3$ and $F_z = 6$. So $\partial z/\partial x = -\tfrac12$, with no need to solve for $z$.
    problems:
      - id: slope-of-implicit-surface
        title: A slope on an implicit surface
        skill: 6
        variants:
          - {a: 1, b: 1}
          - {a: 3, b: 1}
          - {a: 3, b: 2}
        let:
          D: a^2 + 12 * b
        prompt: |
          Near the point $(@{a}, @{b}, 2)$, this equation defines $z$ as a function of $x$ and $y$. What is $\partial z/\partial x$ there?
          $$x^2z + yz^3 = @{2 * a^2 + 8 * b}$$
        choice:
          show: '$@{frac(it)}$'
          right: {value: -4 * a / D}
          wrong:
            - value: 4 * a / D
              why: That drops the minus sign. A larger $x$ raises the left side, so $z$ must fall.
            - value: -a / (3 * b)
              why: That treats $z$ as a constant in $x^2z$, which needs the product rule.
            - value: -D / (4 * a)
              why: That is $-F_z/F_x$, the rate of $x$ with respect to $z$.
        verify: 'Z(u) = root(f(w) = u^2*w + b*w^3 - 2*a^2 - 8*b, 0, 5); near(answer, (Z(a + 0.001) - Z(a - 0.001))/0.002, 1e-3)'
        steps:
          - title: Differentiate the equation with y held fixed
            text: |
              Since $z$ depends on $x$, each $z$ that is differentiated brings a factor $z_x$.
              $$2xz + x^2z_x + 3yz^2z_x = 0$$
          - title: Solve for the slope
            text: |
              Collect the two terms in $z_x$.
              $$z_x = -\frac{2xz}{x^2 + 3yz^2}$$
          - title: Use all three coordinates
            text: |
              An implicit slope depends on the height as well as on $x$ and $y$.
              $$z_x = -\frac{@{4 * a}}{@{a^2} + @{12 * b}} = @{frac(-4 * a, D)}$$
        takeaway: In implicit differentiation, the other input is a constant but the output is not.
      - id: chain-from-table
        title: A chain rule from a table
        skill: 5
        variants:
          - {A: [5, 2], B: [3, 7]}
          - {A: [-1, 4], B: [6, 2]}
          - {A: [3, 8], B: [-2, 5]}
        prompt: |
          Let $g(s, t) = f(s^2 - t^3,\ st)$, where $f(x, y)$ is differentiable. Find $g_t(2, 1)$.

          | $(x, y)$ | $f_x$ | $f_y$ |
          |---|---|---|
          | $(2, 1)$ | $@{A[1]}$ | $@{A[2]}$ |
          | $(3, 2)$ | $@{B[1]}$ | $@{B[2]}$ |
        number:
          answer: -3 * B[1] + 2 * B[2]
          slips:
            - value: -3 * A[1] + 2 * A[2]
              why: That reads the table at $(2, 1)$, which holds the values of $s$ and $t$, not of $x$ and $y$.
            - value: 4 * B[1] + B[2]
              why: That differentiates the inner functions with respect to $s$.
        verify: 'f(u, v) = B[1]*u + B[2]*v + (u - 3)*(v - 2); near(answer, slope(g(t) = f(4 - t^3, 2*t), 1), 1e-5)'
        steps:
          - title: Find the point that the outer function receives
            text: |
              At $s = 2$ and $t = 1$, the inputs are $x = 4 - 1 = 3$ and $y = 2$. So $f_x = @{B[1]}$ and $f_y = @{B[2]}$.
          - title: Find how each input responds to t
            text: |
              Hold $s$ fixed at 2.
              $$x_t = -3t^2 = -3, \quad y_t = s = 2$$
          - title: Add the two routes
            text: |
              Each outer slope multiplies the rate of its own input.
              $$g_t = (@{B[1]})(-3) + (@{B[2]})(2) = @{-3 * B[1] + 2 * B[2]}$$
        takeaway: The outer function's partials are evaluated at the outputs of the inner functions.
      - id: changing-triangle
        title: A triangle with three changing parts
        skill: 5
        kind: chain
        variants:
          - {a: 10, b: 8, p: 2, q: 3, w: 0.1}
          - {a: 12, b: 10, p: 3, q: 2, w: 0.05}
          - {a: 8, b: 6, p: 2, q: 4, w: 0.2}
        let:
          S: (p * b - q * a) * sqrt(3) / 4
          C: a * b * w / 4
        prompt: |
          Two sides of a triangle are $a = @{a}$ cm and $b = @{b}$ cm, and the angle between them is $\theta = \pi/3$. Side $a$ is growing at @{p} cm/s, side $b$ is shrinking at @{q} cm/s, and $\theta$ is growing at @{w} rad/s. Find the rate of change of the area $A = \tfrac12 ab\sin\theta$.
        figures:
          - alt: A triangle has the side a along its base and the side b rising from the left end at the angle θ.
            diagram: |
              height 120
              polygon 0,0 @{a},0 @{b}<60 "a" "" "b" fill
              angle @{a},0 0,0 @{b}<60 "θ"
        number:
          answer: S + C
          decimals: 2
          unit: cm²/s
          slips:
            - value: S
              why: That leaves out the route through the changing angle.
            - value: (p * b + q * a) * sqrt(3) / 4 + C
              why: That gives the shrinking side a positive rate.
        verify: 'near(answer, slope(f(t) = (a + p*t)*(b - q*t)*sin(pi/3 + w*t)/2, 0), 1e-5)'
        steps:
          - title: Find how sensitive the area is to each part
            text: |
              Hold two of the three fixed at a time.
              $$\begin{aligned} A_a &= \tfrac12 b\sin\theta \approx @{fix(b * sqrt(3) / 4, 4)} \\ A_b &= \tfrac12 a\sin\theta \approx @{fix(a * sqrt(3) / 4, 4)} \\ A_\theta &= \tfrac12 ab\cos\theta = @{a * b / 4} \end{aligned}$$
          - title: Weight each by its own rate
            text: |
              The shrinking side has a negative rate.
              $$\frac{dA}{dt} = @{p}A_a - @{q}A_b + @{w}A_\theta$$
          - title: Add the three effects
            text: |
              In square centimeters per second,
              $$@{fix(p * b * sqrt(3) / 4, 3)} - @{fix(q * a * sqrt(3) / 4, 3)} + @{round(C, 6)} \approx @{fix(S + C, 2)}$$
              So the area is @{S + C > 0 ? "growing" : "shrinking"} at this moment.
        takeaway: The chain rule has one term for every quantity that is changing.
      - id: heating-sealed-liquid
        title: Heating a liquid that cannot expand
        skill: 6
        kind: chain
        variants:
          - {p: 0.2, q: 0.05}
          - {p: 1.1, q: 0.11}
          - {p: 0.72, q: 0.06}
        prompt: |
          The volume $V$ of a liquid sample is a smooth function of its temperature $T$ and pressure $P$. At fixed pressure, $\partial V/\partial T = @{p}$ mL/K. At fixed temperature, $\partial V/\partial P = -@{q}$ mL/bar. The sample fills a rigid, sealed vessel. At what rate does its pressure change with temperature?
        number:
          answer: round(p / q, 6)
          unit: bar/K
          slips:
            - value: -p / q
              why: That cancels $\partial V$ as if partial derivatives were fractions. The two effects on $V$ must add to zero.
            - value: q / p
              why: That is the change in temperature per bar, the reciprocal of the rate wanted.
        verify: 'near(answer*1e-4, root(f(s) = exp(p*1e-7)*exp(-q*s/1000) - 1, -0.01, 0.01), 1e-3)'
        steps:
          - title: Write the condition that the vessel imposes
            text: |
              The volume cannot change, so $V(T, P)$ equals a constant. This equation defines $P$ implicitly as a function of $T$.
          - title: Differentiate it with respect to temperature
            text: |
              Temperature acts on the volume directly, and also through the pressure.
              $$@{p} - @{q}\,\frac{dP}{dT} = 0$$
          - title: Solve for the rate
            text: |
              The pressure must rise just enough to squeeze away the expansion.
              $$\frac{dP}{dT} = \frac{@{p}}{@{q}} = @{round(p / q, 6)}\ \text{bar/K}$$
        takeaway: Partial derivatives do not cancel like fractions, because each holds a different variable fixed.
      - id: second-derivative-on-path
        title: A second derivative along a path
        skill: 5
        kind: chain
        variants:
          - {k: 3, p: 5, q: 4, A: 2, B: -1, C: 3}
          - {k: 2, p: -3, q: 6, A: 4, B: 2, C: -1}
          - {k: 4, p: 7, q: -2, A: -3, B: 3, C: 2}
        let:
          G: 2 * p + 4 * A + 4 * k * B + k^2 * C
        prompt: |
          A function $f(x, y)$ has continuous second partials. At $(1, @{k})$, its derivatives are $f_x = @{p}$, $f_y = @{q}$, $f_{xx} = @{A}$, $f_{xy} = @{B}$ and $f_{yy} = @{C}$. For $g(t) = f(t^2, @{k}t)$, find $g''(1)$.
        number:
          answer: G
          slips:
            - value: G - 2 * p
              why: That skips the product rule on $2t\,f_x$, losing the term $2f_x$.
            - value: G - 4 * k * B
              why: That leaves out the mixed partials. Each of $f_x$ and $f_y$ depends on both inputs.
        verify: 'f(u, v) = p*u + q*v + A*u^2/2 + B*u*v + C*v^2/2; near(answer, slope(g(t) = f(t^2 - 1, k*t - k), 1, 2), 1e-4)'
        steps:
          - title: Find the first derivative for every t
            text: |
              The inputs change at the rates $2t$ and @{k}.
              $$g' = 2t\,f_x + @{k}f_y$$
          - title: Find how the two partials change along the path
            text: |
              Each is a function of $x$ and $y$, so each needs the chain rule. At $t = 1$,
              $$\begin{aligned} (f_x)' &= 2f_{xx} + @{k}f_{xy} = @{2 * A + k * B} \\ (f_y)' &= 2f_{xy} + @{k}f_{yy} = @{2 * B + k * C} \end{aligned}$$
          - title: Differentiate the first derivative
            text: |
              The term $2t\,f_x$ is a product of two things that change.
              $$\begin{aligned} g'' &= 2f_x + 2t(f_x)' + @{k}(f_y)' \\ &= @{2 * p} @{signed(2 * (2 * A + k * B))} @{signed(k * (2 * B + k * C))} = @{G} \end{aligned}$$
        takeaway: A partial derivative depends on the same variables as the function, so it needs the same chain rule.
