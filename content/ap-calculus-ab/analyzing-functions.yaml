skills:
  - Check and apply the Mean Value and Extreme Value Theorems
  - Find critical points and where a function or implicit curve increases
  - Classify relative extrema with the first or second derivative test
  - Find concavity and points of inflection
  - Connect the graphs of a function and its first two derivatives
  - Optimize by comparing critical points and endpoints
lessons:
  - id: theorems-and-critical-points
    title: Theorems and Critical Points
    cards:
      - title: The Mean Value Theorem
        text: |
          Suppose that $f$ is continuous on $[a, b]$ and differentiable on the open interval $(a, b)$. Then at least one $c$ inside has
          $$f'(c) = \frac{f(b) - f(a)}{b - a}$$
          In a picture, some tangent is parallel to the secant through the ends. If the end values are equal, that tangent is horizontal. The theorem works for any function that meets its conditions, including a derivative $f'$.
        figures:
          - alt: A curve arches above the secant from a to b. A dashed tangent at c is parallel to that secant.
            plot: |
              x 0..6 "x" bare
              y 0..6 "y" bare
              axes height=130 nogrid
              fn 0.5 + 0.5*x + 0.5*(x - 1)*(5 - x) on=1..5 blue
              line 1,1 5,3 gray
              line 1.5,3.25 4.5,4.75 dashed orange
              point 3,4
              xtick 1 "a"
              xtick 3 "c"
              xtick 5 "b"
      - title: Extreme values and critical points
        text: |
          The **Extreme Value Theorem** needs only continuity: a function that is continuous on a closed interval $[a, b]$ has an absolute maximum and an absolute minimum there.

          They can occur only at endpoints or at **critical points**. Those are points of the domain where $f'$ is 0 or does not exist. So $|x|$ has a critical point at 0, but $1/x$ does not, because 0 is outside its domain.
      - title: The derivative's sign gives the direction
        text: |
          A function increases where $f' > 0$ and decreases where $f' < 0$. Factor $f'$, set aside any factor that is always positive, and test one point between each pair of critical points.

          If $f'(x) = x(x - 5)/(1 + x^2)$, the denominator never affects the sign. The numerator is negative only between 0 and 5, so $f$ decreases there and increases elsewhere. The same method works on a slope found implicitly.
    problems:
      - id: count-parallel-tangents
        title: Counting mean value points on a graph
        skill: 1
        variants:
          - {n: 3}
          - {n: 4}
          - {n: 5}
        prompt: |
          The graph of a differentiable function $f$ on $[0, 8]$ is shown. How many values of $c$ in $(0, 8)$ satisfy the conclusion of the Mean Value Theorem on $[0, 8]$?
        figures:
          - alt: A smooth wave climbs from (0, 0) to (8, 8). On the way it makes @{n} arches, alternately above and below the straight path between its ends.
            plot: |
              x 0..8 "x" step=1
              y 0..8 "f(x)" step=1
              axes height=230
              fn x + 2.4/@{n}*sin(@{n}*pi*x/8)
              point 0,0
              point 8,8
        number:
          answer: n
          slips:
            - value: '1'
              why: The theorem promises at least one such point, but a graph can have more.
            - value: '0'
              why: That looks for horizontal tangents. The slope to match is the secant's, which is not 0 here.
            - value: n - 1
              why: That counts where the curve crosses the secant line. We need where it is parallel to that line.
        verify: 'f(t) = t + 2.4/n*sin(n*pi*t/8); d(t) = slope(f, t) - (f(8) - f(0))/8; answer == countOf(z(j) = d(8*(j - 1)/97)*d(8*j/97) < 0, 1, 97)'
        steps:
          - title: Find the slope that the theorem is about
            text: |
              Its conclusion is that $f'(c)$ equals the slope of the secant through the ends.
              $$\frac{f(8) - f(0)}{8 - 0} = \frac{8 - 0}{8} = 1$$
          - title: Slide that secant up and down
            text: |
              Keeping its slope, move the line until it just touches the curve. That happens once on each arch, where the curve is farthest from the secant.
            figures:
              - alt: The wave with its dashed secant, which cuts it into @{n} arches.
                plot: |
                  x 0..8 "x" step=1
                  y 0..8 "f(x)" step=2
                  axes height=180
                  fn x + 2.4/@{n}*sin(@{n}*pi*x/8)
                  line 0,0 8,8 dashed orange
          - title: Count the points of contact
            text: |
              There are @{ceil(n / 2)} arches above the secant and @{floor(n / 2)} below it, so @{n} tangents have slope 1.
        takeaway: Mean value points are where the tangent is parallel to the secant, and there may be several.
      - id: one-theorem-not-the-other
        title: The conditions of two theorems
        skill: 1
        prompt: |
          On the interval $[0, 3]$, which function meets the conditions of the Extreme Value Theorem but **not** those of the Mean Value Theorem?
        choice:
          right: $f(x) = \sqrt[3]{x - 1}$
          wrong:
            - text: $f(x) = \sqrt{3x - x^2}$
              why: Its derivative fails only at the endpoints 0 and 3. The Mean Value Theorem asks for a derivative only inside the interval.
            - text: $f(x) = \tan x$
              why: It is undefined at $\pi/2$, which is in the interval, so it meets the conditions of neither theorem.
            - text: $f(x) = |x + 1|$
              why: Its corner is at $-1$, outside the interval. On $[0, 3]$ it is a line, and both theorems apply.
        steps:
          - title: Find the condition that separates the theorems
            text: |
              Both need continuity on $[0, 3]$. Only the Mean Value Theorem needs a derivative throughout $(0, 3)$. So we want a continuous function that lacks a derivative at an interior point.
          - title: Locate each function's trouble spot
            text: |
              The tangent has a break at $\pi/2$, so it is not even continuous. The square root's vertical tangents are at the endpoints, and the absolute value's corner is outside the interval.
          - title: Test the remaining function
            text: |
              A cube root is continuous everywhere, but its derivative
              $$\frac{1}{3(x - 1)^{2/3}}$$
              is unbounded at the interior point $x = 1$, where the tangent is vertical.
        takeaway: Both theorems need continuity on the closed interval, and the Mean Value Theorem also needs a derivative on the open one.
      - id: critical-points-with-a-cusp
        title: Critical points of a fractional power
        skill: 2
        variants:
          - {k: 10}
          - {k: 15}
          - {k: -5}
        let:
          c: 2 * k / 5
        prompt: |
          What are all the values of $x$ at which $f(x) = x^{2/3}@{factor(k)}$ has a critical point?
        choice:
          right:
            value: '[0, c]'
            text: $0$ and $@{c}$
          wrong:
            - value: '[c]'
              text: $@{c}$ only
              why: That finds only where $f' = 0$. A point of the domain where $f'$ does not exist is critical too.
            - value: '[0, k]'
              text: $0$ and $@{k}$
              why: Those are the zeros of $f$ itself. Critical points come from its derivative.
            - value: '[0]'
              text: $0$ only
              why: That multiplies the derivatives of the two factors, which gives an expression that is never 0.
        verify: 'f(t) = cbrt(t^2)*(t - k); turn(t) = (f(t + 0.01) - f(t))*(f(t) - f(t - 0.01)) < 0; count(filter(answer, turn)) == countOf(turn, -20, 20)'
        steps:
          - title: Expand and differentiate
            text: |
              Multiplying out gives $x^{5/3} @{signed(-k)}x^{2/3}$, so the power rule is enough.
              $$f'(x) = \frac53 x^{2/3} @{signed(frac(-2 * k, 3))}x^{-1/3}$$
          - title: Write the derivative as one fraction
            text: |
              A single fraction shows both where it is 0 and where it is undefined.
              $$f'(x) = \frac{5x @{signed(-2 * k)}}{3x^{1/3}}$$
          - title: Examine the top and the bottom
            text: |
              The top is 0 at $x = @{c}$. The bottom is 0 at $x = 0$, where the graph has a cusp. Since $f(0)$ is defined, both are critical points.
        takeaway: Critical points come from the derivative's denominator as well as its numerator, provided that the function exists there.
      - id: implicit-curve-rising
        title: Where an implicit curve rises
        skill: 2
        kind: chain
        variants:
          - {k: 2, p: 4}
          - {k: 3, p: 2}
          - {k: 4, p: 5}
        prompt: |
          This equation defines $y$ as a differentiable function of $x$.
          $$y^3 + @{p}y = @{3 * k}x^2 - x^3$$
          Throughout which interval is $y$ increasing?
        choice:
          right:
            value: '[0, 2 * k]'
            text: $0 < x < @{2 * k}$
          wrong:
            - value: '[0, 3 * k]'
              text: $0 < x < @{3 * k}$
              why: That uses the zeros of the right side, between which $y$ is positive. Being positive is not the same as increasing.
            - value: '[2 * k, 30]'
              text: $x > @{2 * k}$
              why: That reverses the sign chart. Beyond @{2 * k}, the factor $@{2 * k} - x$ is negative.
            - value: '[-30, k]'
              text: $x < @{k}$
              why: That is where the right side has a positive second derivative. Direction comes from the first derivative.
        verify: 'Y(t) = root(F(y) = y^3 + p*y - 3*k*t^2 + t^3, -60, 61); X(j) = answer[1] + j*(answer[2] - answer[1])/8; countOf(up(j) = Y(X(j)) > Y(X(j - 1)), 1, 8) == 8'
        steps:
          - title: Find the slope implicitly
            text: |
              Differentiating gives $(3y^2 + @{p})y' = @{6 * k}x - 3x^2$. Divide, and factor the top.
              $$y' = \frac{3x(@{2 * k} - x)}{3y^2 + @{p}}$$
          - title: See whether y affects the sign
            text: |
              We do not know $y$, but we do not need it. A square is never negative, so the denominator is always at least @{p}.
          - title: Find where the numerator is positive
            text: |
              The factors $3x$ and $@{2 * k} - x$ are both positive for $0 < x < @{2 * k}$. Outside that interval exactly one of them is negative, and $y$ decreases.
        takeaway: If an implicit slope has a denominator that is always positive, its numerator alone gives the direction.
      - id: rising-composite
        title: Where a composite function increases
        skill: 2
        kind: chain
        variants:
          - {k: 2, c: 1}
          - {k: 3, c: -4}
          - {k: 1, c: 5}
        let:
          r: k^2 + c
        prompt: |
          A function has derivative $f'(x) = (x - @{r})e^{-x}$. Let $g(x) = f(x^2 @{signed(c)})$. What are all the intervals on which $g$ is increasing?
        choice:
          right:
            value: '[0, 1, 0, 1]'
            text: $(-@{k}, 0)$ and $(@{k}, \infty)$
          wrong:
            - value: '[1, 0, 0, 1]'
              text: $(-\infty, -@{k})$ and $(@{k}, \infty)$
              why: That ignores the chain rule's factor $2x$, which reverses the sign when $x$ is negative.
            - value: '[0, 0, 0, 1]'
              text: $(@{k}, \infty)$ only
              why: That requires every factor to be positive. Two negative factors also give a positive derivative.
            - value: '[1, 0, 1, 0]'
              text: $(-\infty, -@{k})$ and $(0, @{k})$
              why: That treats an exponential with a negative exponent as negative. It is always positive.
        verify: 'answer == map([-1.5*k, -0.5*k, 0.5*k, 1.5*k], up(t) = integrate(d(u) = (u - k^2 - c)*exp(-u), t^2 + c, (t + 0.01)^2 + c) > 0 ? 1 : 0)'
        steps:
          - title: Differentiate the composite
            text: |
              By the chain rule, $g'(x) = 2x\,f'(x^2 @{signed(c)})$. Put the inside into the formula for $f'$.
              $$g'(x) = 2x(x^2 - @{k^2})e^{-(x^2 @{signed(c)})}$$
          - title: List the critical points
            text: |
              The exponential is always positive, so the sign is that of $2x(x - @{k})(x + @{k})$. It can change only at $-@{k}$, 0 and @{k}.
          - title: Make a sign chart
            text: |
              The function rises where the two factors agree in sign.

              | Interval | $2x$ | $x^2 - @{k^2}$ | $g$ |
              |---|---|---|---|
              | $(-\infty, -@{k})$ | $-$ | $+$ | falls |
              | $(-@{k}, 0)$ | $-$ | $-$ | rises |
              | $(0, @{k})$ | $+$ | $-$ | falls |
              | $(@{k}, \infty)$ | $+$ | $+$ | rises |
        takeaway: A composite increases where its outer and inner functions move in the same direction.
      - id: what-a-table-forces
        title: What a table forces on the derivatives
        skill: 1
        kind: chain
        variants:
          - {A: 1, m: 3, d: 1}
          - {A: 4, m: 2, d: 3}
        let:
          B: A + 2 * m
          C: B + d
          D: C + 3 * m
        prompt: |
          The function $f$ is twice differentiable.

          | $x$ | $f(x)$ |
          |---|---|
          | 0 | @{A} |
          | 2 | @{B} |
          | 3 | @{C} |
          | 6 | @{D} |

          Which statement must be true on the interval $(0, 6)$?
        choice:
          right: $f''(c) = 0$ for some $c$
          wrong:
            - text: $f'(c) = 0$ for some $c$
              why: That would follow from two equal values of $f$. The values here keep rising, so the graph need never level off.
            - text: $f'(c) > 0$ for every $c$
              why: The listed values rise, but the function is free to dip between the rows of the table.
            - text: $f'(c) = @{3 * m}$ for some $c$
              why: That is the change in $f$ from 3 to 6. It must be divided by the width of the interval to give a slope.
        steps:
          - title: Find the average rate between neighboring rows
            text: |
              These are the slopes that the Mean Value Theorem can guarantee.
              $$\begin{aligned} (@{B} - @{A})/2 &= @{m} \\ (@{C} - @{B})/1 &= @{d} \\ (@{D} - @{C})/3 &= @{m} \end{aligned}$$
          - title: Apply the theorem on the two matching intervals
            text: |
              Since $f$ is differentiable, it is continuous too. So $f'(p) = @{m}$ for some $p$ in $(0, 2)$, and $f'(q) = @{m}$ for some $q$ in $(3, 6)$.
          - title: Apply it again, to the derivative
            text: |
              The function $f'$ is itself differentiable, and it has equal values at $p$ and $q$. So for some $c$ between them,
              $$f''(c) = \frac{@{m} - @{m}}{q - p} = 0$$
        takeaway: Equal average rates on two separate intervals force the second derivative to be zero somewhere.
  - id: extrema-and-concavity
    title: Relative Extrema and Concavity
    cards:
      - title: Two tests for a critical point
        text: |
          The **first derivative test** watches the sign of $f'$. A change from positive to negative gives a relative maximum, and a change from negative to positive gives a relative minimum. With no change there is neither.

          The **second derivative test** needs $f'(c) = 0$. Then $f''(c) < 0$ gives a maximum and $f''(c) > 0$ gives a minimum. If $f''(c) = 0$, the test says nothing. It is the handier test when you know the derivatives at only one point.
      - title: Concavity and inflection
        text: |
          A graph is **concave up** where $f'$ increases, as it does when $f'' > 0$. It is **concave down** where $f'$ decreases. A **point of inflection** is where the concavity changes, so $f''$ must change sign there. If $f''$ exists at that point, it is 0.

          On a graph of $f'$, crossings of the axis are extrema of $f$, while peaks and valleys are inflection points of $f$.
      - title: One function, fully sorted
        text: |
          For $f(x) = xe^x$, the product rule gives
          $$\begin{aligned} f'(x) &= (x + 1)e^x \\ f''(x) &= (x + 2)e^x \end{aligned}$$
          The exponential is always positive, so the brackets set the signs. The first derivative goes from negative to positive at $-1$, which is a relative minimum. The second derivative goes from negative to positive at $-2$, which is an inflection point. The graph is concave down to the left of it.
    problems:
      - id: two-derivatives-at-four-points
        title: Conclusions from two derivatives
        skill: 3
        prompt: |
          The table describes a twice-differentiable function $f$. Match each input to what you can conclude about $f$ there.

          | $x$ | $f'(x)$ | $f''(x)$ |
          |---|---|---|
          | 1 | $0$ | $5$ |
          | 3 | $2$ | $0$ |
          | 5 | $0$ | $-4$ |
          | 7 | $0$ | $0$ |
        match:
          - left: $x = 1$
            right: Relative minimum
            why: The tangent is horizontal and the graph bends upward from it.
          - left: $x = 3$
            right: Not an extremum
            why: The slope is 2, so the graph rises through this point.
          - left: $x = 5$
            right: Relative maximum
            why: The tangent is horizontal and the graph bends downward from it.
          - left: $x = 7$
            right: Cannot tell
            why: With both derivatives 0, it could be a maximum, a minimum or neither.
        steps:
          - title: Screen for critical points
            text: |
              A differentiable function can have a relative extremum only where its slope is 0. That rules out $x = 3$, whatever $f''$ is there.
          - title: Use the bend where there is one
            text: |
              At 1, $f'' > 0$, so $f'$ rises through 0 and $f$ has a minimum. At 5, $f'' < 0$, so $f'$ falls through 0 and $f$ has a maximum.
          - title: Consider the point where both derivatives vanish
            text: |
              The row for 7 fits $(x - 7)^4$, $-(x - 7)^4$ and $(x - 7)^3$. Those have a minimum, a maximum and neither, so the row settles nothing.
        takeaway: The second derivative test works only when the first derivative is zero and the second is not.
      - id: place-an-inflection
        title: A constant that places an inflection point
        skill: 4
        variants:
          - {a: 2, p: 3}
          - {a: 3, p: 2}
          - {a: -2, p: 5}
        prompt: |
          For what value of $k$ does this graph have a point of inflection at $x = @{a}$?
          $$y = @{p}x^2 + \frac{k}{x}$$
        number:
          answer: -p * a^3
          slips:
            - value: 2 * p * a^3
              why: That makes $y' = 0$ at $@{a}$, which gives a horizontal tangent. Inflection is about $y''$.
            - value: p * a^3
              why: That leaves a minus sign on the $k$ term of $y''$. Differentiating $-kx^{-2}$ gives $+2kx^{-3}$.
        verify: 'f(t) = p*t^2 + answer/t; slope(f, a - 0.05, 2)*slope(f, a + 0.05, 2) < 0'
        steps:
          - title: Differentiate twice
            text: |
              Treat $k/x$ as $kx^{-1}$. Its sign flips in each round.
              $$y' = @{2 * p}x - \frac{k}{x^2}, \quad y'' = @{2 * p} + \frac{2k}{x^3}$$
          - title: Make the second derivative vanish at the point
            text: |
              It is continuous at $@{a}$, so it can change sign there only by being 0.
              $$@{2 * p} + \frac{2k}{@{a^3}} = 0, \quad k = @{-p * a^3}$$
          - title: Confirm that the sign changes
            text: |
              With this $k$,
              $$y'' = \frac{@{2 * p}(x^3 @{signed(-a^3)})}{x^3}$$
              The bracket changes sign at $@{a}$ and the denominator does not, so the concavity does change.
        takeaway: Set the second derivative to zero to find the constant, then check that it really changes sign.
      - id: features-from-derivative-graph
        title: A maximum and inflections from a derivative's graph
        skill: 3
        kind: chain
        variants:
          - {s: 1, top: 1, bottom: 7}
          - {s: -1, top: 7, bottom: 1}
        prompt: |
          The figure shows the graph of $f'$, the **derivative** of $f$. On the interval shown, where does $f$ have a relative maximum, and how many points of inflection does its graph have?
        figures:
          - alt: 'The graph of the derivative crosses the axis going @{s > 0 ? "down" : "up"} at x = 1, turns near x = 2, touches the axis at x = 4, turns again near x = 6, and crosses going @{s > 0 ? "up" : "down"} at x = 7.'
            plot: |
              x 0..8 "x" step=1
              y -4..4 "f′(x)" step=2
              fn @{s}*(x - 1)*(x - 4)^2*(x - 7)/8 on=0.6..7.4
        choice:
          right: At $x = @{top}$, with 3 inflection points
          wrong:
            - text: At $x = @{top}$, with 2 inflection points
              why: That skips $x = 4$. The derivative keeps its sign there, but it does change direction, so the concavity changes.
            - text: At $x = @{bottom}$, with 3 inflection points
              why: At @{bottom} the derivative goes from negative to positive, so $f$ falls and then rises. That is a minimum.
            - text: At $x = 4$, with 2 inflection points
              why: The derivative is 0 at 4 but has the same sign on both sides, so $f$ only pauses there.
        steps:
          - title: Look at where the graph meets the axis
            text: |
              The critical points of $f$ are 1, 4 and 7. The derivative crosses the axis at 1 and 7, but only touches it at 4.
          - title: Find the crossing that ends a rise
            text: |
              A maximum needs $f'$ to go from positive to negative. That happens at $x = @{top}$.
          - title: Count the turns of the derivative
            text: |
              The concavity of $f$ changes wherever $f'$ switches between rising and falling. It does so near 2, at 4 and near 6, which makes 3 inflection points.
        takeaway: Sign changes of the derivative give extrema, and its changes of direction give inflection points.
      - id: inflection-from-factored-derivative
        title: Inflection points from a factored derivative
        skill: 4
        variants:
          - {a: 1, b: 4}
          - {a: -2, b: 4}
          - {a: -1, b: 8}
        let:
          c: (a + 2 * b) / 3
        prompt: |
          The derivative of $f$ is $f'(x) = @{factor(a)}^2@{factor(b)}$. At which values of $x$ does the graph of $f$ have a point of inflection?
        choice:
          right:
            value: '[a, c]'
            text: $@{a}$ and $@{c}$
          wrong:
            - value: '[a, b]'
              text: $@{a}$ and $@{b}$
              why: Those are the zeros of $f'$, which are critical points. Inflection needs a sign change in $f''$.
            - value: '[b]'
              text: $@{b}$ only
              why: That is where $f'$ changes sign, so it is a relative minimum of $f$.
            - value: '[c]'
              text: $@{c}$ only
              why: That discards $@{a}$ because its factor is squared in $f'$. In $f''$ the factor appears only once, so the sign does change.
        verify: 'd(t) = (t - a)^2*(t - b); turn(t) = (d(t + 0.01) - d(t))*(d(t) - d(t - 0.01)) < 0; count(filter(answer, turn)) == countOf(turn, -20, 20)'
        steps:
          - title: Differentiate once more
            text: |
              We are given $f'$, and concavity comes from $f''$. By the product rule, $f''(x)$ is
              $$2@{factor(a)}@{factor(b)} + @{factor(a)}^2$$
          - title: Take out the common factor
            text: |
              Both terms contain $@{factor(a)}$, and what remains adds up to $3x - @{3 * c}$.
              $$f''(x) = 3@{factor(a)}@{factor(c)}$$
          - title: Check the sign around each zero
            text: |
              This is positive to the left of $@{a}$, negative between $@{a}$ and $@{c}$, and positive after that. The concavity changes at both.
        takeaway: Test for inflection with the factors of the second derivative, whose powers differ from those in the first.
      - id: concavity-with-a-log
        title: Concavity of a power times a logarithm
        skill: 4
        kind: chain
        variants:
          - {n: 4}
          - {n: 5}
          - {n: 6}
        let:
          A: n * (n - 1)
          B: 2 * n - 1
        prompt: |
          On which of these intervals is the graph of $f(x) = x^@{n}\ln x$ concave down throughout?
        choice:
          right:
            value: '[0, exp(-B / A)]'
            text: $0 < x < e^{-@{B}/@{A}}$
          wrong:
            - value: '[0, exp(-1 / n)]'
              text: $0 < x < e^{-1/@{n}}$
              why: That is where $f' < 0$, so it is where $f$ decreases. The graph turns concave up before reaching its minimum.
            - value: '[exp(-B / A), 5]'
              text: $x > e^{-@{B}/@{A}}$
              why: That reverses the inequality. The logarithm increases, so larger $x$ makes $f''$ positive.
            - value: '[0, 1]'
              text: $0 < x < 1$
              why: That keeps only the logarithm's term in $f''$. The product rule also gives the positive term $@{B}x^@{n - 2}$.
        verify: 'f(t) = t^n*log(t); X(j) = answer[1] + j*(answer[2] - answer[1])/20; countOf(down(j) = f(X(j - 1)) + f(X(j + 1)) < 2*f(X(j)), 2, 19) == 18'
        steps:
          - title: Find the first derivative
            text: |
              In the product rule, $x^@{n}$ times $1/x$ simplifies to $x^@{n - 1}$.
              $$f'(x) = @{n}x^@{n - 1}\ln x + x^@{n - 1}$$
          - title: Differentiate again and factor
            text: |
              The product gives $@{A}x^@{n - 2}\ln x + @{n}x^@{n - 2}$, and the power adds $@{n - 1}x^@{n - 2}$.
              $$f''(x) = x^@{n - 2}(@{A}\ln x + @{B})$$
          - title: Solve for a negative second derivative
            text: |
              The domain is $x > 0$, so the power is positive and the bracket decides.
              $$\ln x < -\frac{@{B}}{@{A}}$$
              Exponentiating keeps the direction, so $0 < x < e^{-@{B}/@{A}}$.
        takeaway: Factor the positive part out of the second derivative, and keep the answer inside the function's domain.
      - id: classify-from-a-slope-rule
        title: Classifying a point from a rule for the slope
        skill: 3
        kind: chain
        variants:
          - {a: 4, b: -2, c: 8, key: top}
          - {a: -2, b: 3, c: 6, key: bottom}
          - {a: -1, b: -3, c: -3, key: top}
        prompt: |
          A function $y = f(x)$ has $f(@{a}) = @{b}$ and satisfies
          $$\frac{dy}{dx} = xy @{signed(c)}$$
          What does the graph of $f$ have at $x = @{a}$?
        choice:
          pick: key
          options:
            - id: top
              text: A relative maximum
              why: That misjudges the bend. The second derivative equals $y$ at this point, so it is positive and the graph curves upward.
            - id: bottom
              text: A relative minimum
              why: That misjudges the bend. The second derivative equals $y$ at this point, so it is negative and the graph curves downward.
            - id: flat
              text: A point of inflection
              why: That differentiates $xy$ as $xy'$ alone and gets 0. The product rule adds $y$, so $y'' = @{b}$.
            - id: sloped
              text: A tangent line with slope $@{b}$
              why: The number $@{b}$ is the height of the point. The slope comes from the given rule, and it is 0.
        verify: 'Y(u) = ode(f(t, y) = t*y + c, a, b, u); answer == (Y(a - 0.05) < b and Y(a + 0.05) < b ? "top" : (Y(a - 0.05) > b and Y(a + 0.05) > b ? "bottom" : "flat"))'
        steps:
          - title: Check whether the point is critical
            text: |
              Put both coordinates into the rule for the slope.
              $$y' = (@{a})(@{b}) @{signed(c)} = 0$$
          - title: Differentiate the rule implicitly
            text: |
              A sign chart would need values of $y$ nearby, which we lack. The second derivative needs only this point. By the product rule,
              $$y'' = y + xy'$$
          - title: Apply the second derivative test
            text: |
              Substitute the point and its slope of 0.
              $$y'' = @{b} + (@{a})(0) = @{b}$$
              A horizontal tangent with a @{b < 0 ? "negative" : "positive"} second derivative marks a relative @{b < 0 ? "maximum" : "minimum"}.
        takeaway: When a slope depends on both coordinates, classify a critical point with the second derivative test.
      - id: cubic-from-features
        title: Rebuilding a cubic from its features
        skill: 3
        kind: chain
        variants:
          - {p: -1, q: 1}
          - {p: 1, q: 3}
          - {p: -3, q: -1}
        let:
          A: -3 * q
          B: 6 * p * q - 3 * p^2
          r: 2 * q - p
        prompt: |
          The function $f(x) = x^3 + ax^2 + bx$ has a relative maximum at $x = @{p}$, and its graph has a point of inflection at $x = @{q}$. What is the relative minimum **value** of $f$?
        choice:
          show: $@{it}$
          right: {value: r^3 + A * r^2 + B * r}
          wrong:
            - value: r
              why: That is where the minimum occurs. Its value is $f(@{r})$.
            - value: q^3 + A * q^2 + B * q
              why: That is the height of the inflection point. The slope is least there, but $f$ is still falling.
            - value: 3 * q^2 + 2 * A * q + B
              why: That is the minimum value of $f'$, not of $f$.
        verify: 'a = root(G(u) = slope(f0(t) = t^3 + u*t^2, q, 2), -20.3, 20); b = -slope(f1(t) = t^3 + a*t^2, p); f(t) = t^3 + a*t^2 + b*t; near(answer, f(argmin(f, p, 20)), 1e-4)'
        steps:
          - title: Start with the condition that has one unknown
            text: |
              The second derivative, $6x + 2a$, does not contain $b$. It is 0 at the inflection point, so $a = @{A}$.
          - title: Use the maximum to find the other constant
            text: |
              The slope $3x^2 @{term(2 * A, "x")} + b$ is 0 at $x = @{p}$.
              $$@{3 * p^2} @{signed(2 * A * p)} + b = 0, \quad b = @{B}$$
          - title: Find the other critical point
            text: |
              One factor of $f'$ is already known from the maximum.
              $$f'(x) = 3@{factor(p)}@{factor(r)}$$
              This changes from negative to positive at $x = @{r}$, so the minimum is there.
          - title: Evaluate the function
            text: |
              The value comes from $f(x) = @{poly([1, A, B, 0])}$.
              $$f(@{r}) = @{r^3} @{signed(A * r^2)} @{signed(B * r)} = @{r^3 + A * r^2 + B * r}$$
        takeaway: Each stated feature of a graph is an equation about one of its derivatives.
  - id: graphs-and-optimization
    title: Linked Graphs and Optimization
    cards:
      - title: Slopes become heights
        text: |
          The **height** of the graph of $f'$ is the **slope** of the graph of $f$. So $f'$ is above the axis where $f$ rises, and it crosses the axis at each peak or valley of $f$. The graph of $f''$ is related to $f'$ in the same way.

          Here $f$ has a peak at $-1$ and a valley at 1, and the dashed $f'$ is negative exactly between them.
        figures:
          - alt: A cubic f peaks at x = -1 and dips at x = 1. Its dashed derivative is a parabola that crosses the axis at those two places.
            plot: |
              x -2.5..2.5 "x" step=1
              y -4..5 "y" bare
              axes height=140
              fn x^3 - 3*x "f"
              fn 3*x^2 - 3 "f′" dashed
      - title: The candidates test
        text: |
          To find the absolute extremes of a continuous function on a closed interval, evaluate it at every critical point inside the interval and at **both endpoints**. Then compare.

          For $f(x) = x^2 - 4x$ on $[0, 5]$, the only critical point is 2. The candidates are $f(0) = 0$, $f(2) = -4$ and $f(5) = 5$. The minimum value is $-4$, and the maximum value, 5, is at an endpoint.
      - title: Setting up an optimization
        text: |
          Name the quantity to be made greatest or least. It may be an area, a distance or even a slope. Write it in one variable, note the allowed values, and find its critical points.

          A rectangle with area 36 and width $x$ has perimeter $P = 2x + 72/x$. Then $P' = 2 - 72/x^2$ changes sign only at $x = 6$, from negative to positive. So the least perimeter is 24.

          To minimize a distance, minimize its square and take the root at the end.
    problems:
      - id: three-curves
        title: Telling a function from its derivatives
        skill: 5
        prompt: |
          The curves P, Q and R are the graphs of $f$, $f'$ and $f''$ in some order. Match each function to its curve.
        figures:
          - alt: P has a trough at x = 0 and crosses the axis at x = -1 and 1. Q is always positive and peaks at x = 0. R peaks at x = -1, crosses the axis at 0, and has a trough at x = 1.
            plot: |
              x -3..3 "x" step=1
              y -3.5..3.5 "y" bare
              axes height=200
              fn 3*(x^2 - 1)*exp(-x^2/2) "P" dashed at=-0.4
              fn 3*exp(-x^2/2) "Q" dotted at=0.6
              fn -3*x*exp(-x^2/2) "R" at=1.7
        match:
          - left: $f$
            right: Curve Q
            why: Both other curves turn, but Q never crosses the axis, so it is the derivative of neither.
          - left: $f'$
            right: Curve R
            why: It is positive while Q rises, 0 at the peak of Q, and negative while Q falls.
          - left: $f''$
            right: Curve P
            why: It is 0 at both turning points of R, and negative while R falls.
        steps:
          - title: Line up turning points with zeros
            text: |
              A derivative is 0 wherever its function turns. Curve Q turns at $x = 0$, and only R is 0 there.
          - title: Repeat for the next curve
            text: |
              Curve R turns at $-1$ and 1, which is exactly where P crosses the axis.
          - title: Confirm with the signs
            text: |
              R is positive while Q rises, and P is negative while R falls. So the chain runs from Q to R to P, which are $f$, $f'$ and $f''$.
        takeaway: The turning points of one graph sit directly above or below the zeros of its derivative.
      - id: least-value-on-an-interval
        title: The least value on a closed interval
        skill: 6
        variants:
          - {k: 20, r: 2, a: 1, b: 6}
          - {k: 60, r: 3, a: 1, b: 6}
          - {k: 10, r: 1, a: 0.5, b: 7}
        let:
          A: k * a / (a^2 + r^2)
          B: k * b / (b^2 + r^2)
          C: k / (2 * r)
        prompt: |
          Find the absolute minimum value of $f$ on $[@{a}, @{b}]$.
          $$f(x) = \frac{@{k}x}{x^2 + @{r^2}}$$
        number:
          answer: min(A, B)
          slips:
            - value: C
              why: That is the value at the critical point, which turns out to be the maximum. The endpoints are candidates too.
            - value: -C
              why: That is the value at $x = -@{r}$, which is outside the interval.
            - value: max(A, B)
              why: That checks only one endpoint. The other is lower.
        verify: 'f(t) = k*t/(t^2 + r^2); near(answer, f(argmin(f, a, b)))'
        steps:
          - title: Find the critical points
            text: |
              The quotient rule puts $@{k}(x^2 + @{r^2}) - @{2 * k}x^2$ on top, which simplifies.
              $$f'(x) = \frac{@{k}(@{r^2} - x^2)}{(x^2 + @{r^2})^2}$$
              This is 0 at $x = \pm @{r}$, but only @{r} is in the interval.
          - title: Evaluate the function at every candidate
            text: |
              The function is continuous, so its minimum is at the critical point or at an end.

              | $x$ | $f(x)$ |
              |---|---|
              | @{a} | @{A} |
              | @{r} | @{C} |
              | @{b} | @{B} |
          - title: Compare the values
            text: |
              The graph rises to @{C} and then falls. Its lower end is at $x = @{A < B ? a : b}$, so the minimum value is @{min(A, B)}.
        takeaway: The only critical point may be the wrong kind of extreme, so always evaluate both endpoints.
      - id: pick-the-original
        title: Choosing a function from its derivative's graph
        skill: 5
        prompt: |
          The top figure shows the derivative $f'$. Which of the graphs below it could be the graph of $f$?
        figures:
          - alt: The derivative is positive for x below 0, touches the axis at 0, is positive again until x = 2, and is negative after that.
            plot: |
              x -1..3 "x" step=1
              y -2..2 "f′(x)" bare
              axes height=90
              fn x^2*(2 - x) orange
          - alt: Graph P falls to a valley at x = 0, rises to a peak at x = 2, and then falls.
            plot: |
              x -1..3 "x" step=1
              y 0..4 "Graph P" bare
              axes height=70
              fn 1 + 1.6*(x^2 - x^3/3)
          - alt: Graph Q rises to a single peak between x = 0 and x = 1, and then falls.
            plot: |
              x -1..3 "x" step=1
              y -4..2 "Graph Q" bare
              axes height=70
              fn 4*x - 3*x^2
          - alt: Graph R rises, levels off at x = 0, rises again to a peak at x = 2, and then falls.
            plot: |
              x -1..3 "x" step=1
              y 0..4 "Graph R" bare
              axes height=70
              fn 1.6 + 1.5*(2*x^3/3 - x^4/4)
          - alt: Graph S falls, levels off at x = 0, falls again to a valley at x = 2, and then rises.
            plot: |
              x -1..3 "x" step=1
              y 0..4 "Graph S" bare
              axes height=70
              fn 2.4 - 1.5*(2*x^3/3 - x^4/4)
        choice:
          right: Graph R
          wrong:
            - text: Graph P
              why: That turns every zero of $f'$ into an extremum. The derivative is positive on both sides of 0, so there is no valley.
            - text: Graph Q
              why: That goes in the wrong direction. It shows the slope of $f'$, so it is the graph of $f''$.
            - text: Graph S
              why: That reverses the signs. It falls where $f'$ is positive and rises where $f'$ is negative.
        steps:
          - title: Mark where the derivative is zero
            text: |
              It meets the axis at $x = 0$ and $x = 2$, so $f$ has horizontal tangents at both. That rules out Graph Q.
          - title: Read the derivative's sign between those points
            text: |
              It is above the axis on both sides of 0, and below it only after 2. So $f$ rises all the way to $x = 2$ and then falls.
          - title: Find the graph with that story
            text: |
              We need a rise that pauses at 0 without turning, followed by a peak at 2. Only Graph R does that.
        takeaway: Where a derivative touches the axis without crossing, the function levels off and carries on.
      - id: from-second-derivative-graph
        title: Direction from a second derivative's graph
        skill: 5
        kind: chain
        variants:
          - {s: 1, a: 3, key: up}
          - {s: -1, a: 2, key: down}
        prompt: |
          The figure shows the graph of the **second** derivative $f''$ on $[0, 6]$. If $f'(@{a}) = 0$, which statement about $f$ is true?
        figures:
          - alt: 'The second derivative is @{s > 0 ? "negative" : "positive"} from x = 0 to @{a}, crosses the axis at @{a}, and is @{s > 0 ? "positive" : "negative"} from there to x = 6.'
            plot: |
              x 0..6 "x" step=1
              y -3..3 "f″(x)" step=1
              axes height=150
              fn @{4 * s}*(x - @{a})/(1 + (x - @{a})^2)
        choice:
          pick: key
          options:
            - id: up
              text: It is increasing on all of $[0, 6]$
              why: That needs 0 to be the least value of $f'$. Here $f'$ rises to 0 and then falls, so it is never positive.
            - id: down
              text: It is decreasing on all of $[0, 6]$
              why: That needs 0 to be the greatest value of $f'$. Here $f'$ falls to 0 and then rises, so it is never negative.
            - id: bottom
              text: It has a relative minimum at $x = @{a}$
              why: A zero slope alone is not enough. A minimum needs $f'$ to change sign, but it is only $f''$ that does.
            - id: top
              text: It has a relative maximum at $x = @{a}$
              why: That treats the crossing as a sign change of $f'$. A sign change of $f''$ marks an inflection point of $f$.
        verify: 'd(u) = integrate(g(t) = 4*s*(t - a)/(1 + (t - a)^2), a, u); n = countOf(pos(j) = d(j - 0.5) > 0, 1, 6); answer == (n == 6 ? "up" : (n == 0 ? "down" : "top"))'
        steps:
          - title: Use the graph to describe the first derivative
            text: |
              The sign of $f''$ gives the direction of $f'$. So $f'$ @{s > 0 ? "decreases" : "increases"} until $x = @{a}$ and @{s > 0 ? "increases" : "decreases"} after it.
          - title: Anchor it with the known value
            text: |
              That makes $f'(@{a}) = 0$ the @{s > 0 ? "least" : "greatest"} value of $f'$. At every other point of the interval, $f'$ is @{s > 0 ? "positive" : "negative"}.
          - title: Pass from the derivative to the function
            text: |
              The slope never changes sign, so $f$ @{s > 0 ? "increases" : "decreases"} throughout. At $x = @{a}$ it has an inflection point with a horizontal tangent.
        takeaway: Move one derivative at a time, using a known value to turn a direction into a sign.
      - id: nearest-point
        title: The shortest distance to a curve
        skill: 6
        kind: chain
        variants:
          - {k: 4, c: 5}
          - {k: 2, c: 5}
          - {k: 8, c: 10}
        let:
          X: c - k / 2
          S: k * c - k^2 / 4
        prompt: |
          What is the shortest distance from the point $(@{c}, 0)$ to the curve $y = \sqrt{@{k}x}$?
        choice:
          show: $@{it}$
          right: {value: sqrt(S)}
          wrong:
            - value: sqrt(k * c)
              text: $@{surd(k * c)}$
              why: That is the distance straight up to the curve. A slanted path to the left is shorter.
            - value: X
              why: That is the $x$-coordinate of the nearest point, not the distance to it.
            - value: S
              why: That is the least value of the squared distance. Its square root is still to be taken.
        verify: 'd(t) = hypot(t - c, sqrt(k*t)); near(answer, d(argmin(d, 0, 30)))'
        steps:
          - title: Write the squared distance in one variable
            text: |
              A distance is least when its square is. Every point of the curve has $y^2 = @{k}x$ and $x \ge 0$, so
              $$S(x) = (x - @{c})^2 + @{k}x$$
          - title: Find where it is least
            text: |
              The derivative is $S'(x) = 2(x - @{c}) + @{k}$. Its only sign change is from negative to positive at $x = @{X}$, so that gives the absolute minimum.
          - title: Return to the distance itself
            text: |
              Evaluate $S$ there and take the root.
              $$\sqrt{(@{X} - @{c})^2 + @{k}(@{X})} = @{sqrt(S)}$$
        takeaway: Minimize the square of a distance to avoid the root, but take the root before you answer.
      - id: steepest-tangent
        title: The greatest slope on an interval
        skill: 6
        kind: chain
        variants:
          - {k: 1, a: -2, b: 3}
          - {k: 2, a: -1, b: 5}
          - {k: 1.5, a: -2, b: 4}
        let:
          L: 12 * k * a^2 - 4 * a^3
          M: 16 * k^3
          R: 12 * k * b^2 - 4 * b^3
        prompt: |
          What is the greatest slope of any line tangent to $y = @{4 * k}x^3 - x^4$ for $@{a} \le x \le @{b}$?
        choice:
          show: $@{it}$
          right: {value: 'max(L, M)'}
          wrong:
            - value: min(L, M)
              why: '@{L > M ? "That is a relative maximum of the slope, but the left endpoint has a greater slope." : "That is the slope at the left endpoint. An inflection point inside the interval has a greater one."}'
            - value: 4 * k * b^3 - b^4
              why: That is the greatest value of $y$ on the interval. The quantity to maximize is $y'$.
            - value: 2 * k
              why: That is a value of $x$ where $y'' = 0$. It is a place to test, not a slope.
        verify: 'm(u) = slope(f(t) = 4*k*t^3 - t^4, u); near(answer, m(argmax(m, a, b)), 1e-5)'
        steps:
          - title: Name the quantity to maximize
            text: |
              It is the slope, so treat the derivative as a function in its own right.
              $$m(x) = @{12 * k}x^2 - 4x^3$$
          - title: Find that function's critical points
            text: |
              These are zeros of the original curve's second derivative.
              $$m'(x) = 12x(@{2 * k} - x)$$
              Both $x = 0$ and $x = @{2 * k}$ lie in the interval.
          - title: Compare them with the endpoints
            text: |
              The slope is continuous on a closed interval, so its maximum is one of four candidates.

              | $x$ | $m(x)$ |
              |---|---|
              | $@{a}$ | @{L} |
              | $0$ | 0 |
              | $@{2 * k}$ | @{M} |
              | $@{b}$ | @{R} |

              The greatest slope is @{max(L, M)}.
        takeaway: To maximize a rate, run the candidates test on the derivative, endpoints included.
