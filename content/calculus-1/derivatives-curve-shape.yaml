skills:
  - Find the absolute extremes of a function on a closed interval
  - Use the mean value theorem and find the point it promises
  - Find where a function increases or decreases
  - Classify critical points with the first derivative test
  - Find concavity and inflection points
  - Recognize a graph from the signs of its first two derivatives
lessons:
  - id: extremes-and-mean-values
    title: Extremes and Mean Values
    cards:
      - title: Where extremes can be
        text: |
          A **local** maximum is at least as high as everything nearby. The **absolute** maximum is the greatest value on the whole interval. Minimums work the same way.

          Inside an interval, an extreme can occur only at a **critical point**: a point of the domain where $f'$ is zero or does not exist. Anywhere else the graph is sloping, so one way leads higher and the other lower. A critical point is only a candidate, though. It need not be an extreme.
      - title: Compare a short list
        text: |
          A continuous function on a closed interval always has an absolute maximum and minimum. To find them, evaluate $f$ at **every critical point** in the interval and at **both ends**, then compare.

          For $f(x) = x^2 - 4x$ on $[0, 5]$, the derivative $2x - 4$ is zero at 2. The candidates are $f(0) = 0$, $f(2) = -4$ and $f(5) = 5$. So the minimum value is $-4$ and the maximum value is 5.
      - title: Somewhere the slope is average
        text: |
          Suppose that $f$ is continuous on $[a, b]$ and differentiable between the ends. The **mean value theorem** says that at some $c$ between them, the tangent is parallel to the secant:
          $$f'(c) = \frac{f(b) - f(a)}{b - a}$$
          For $f(x) = x^3$ on $[0, 3]$, the secant's slope is 9. Solving $3c^2 = 9$ gives $c = \sqrt{3}$.

          It follows that bounds on $f'$ are also bounds on every secant's slope.
        figures:
          - alt: A dashed secant joins (0, 0) and (3, 27) on the cubic. The tangent at c, about 1.73, is parallel to it.
            plot: |
              x 0..3.5 "x" step=1
              y 0..30 "y" step=10
              axes height=150
              fn x^3 on=0..3 blue
              line 0,0 3,27 "secant" dashed orange at=1.5 above-left
              fn sqrt(27) + 9*(x - sqrt(3)) on=1.2..3.2 "tangent" green at=2.6 below-right
              point sqrt(3),sqrt(27)
              point 3,27
              xtick sqrt(3) "c"
    problems:
      - id: name-the-extremes
        title: Four special points on a graph
        skill: 1
        prompt: |
          The figure shows the whole graph of a function on $[0, 8]$. Match each point to its description.
        figures:
          - alt: The graph starts at a height just above 3 and has a rounded peak at P, (1, 4). It falls to a sharp corner at Q, (3, 1), rises and flattens for an instant at R, (5.5, 3), then rises to its end at S, (8, 5).
            plot: |
              x 0..9 "x" step=1
              y 0..6 "y" step=1
              fn 4 - 0.75*(x - 1)^2 on=0..3 blue
              fn 3 + 2*((x - 5.5)/2.5)^3 on=3..8 blue
              point 1,4 "P" above
              point 3,1 "Q" right
              point 5.5,3 "R" above
              point 8,5 "S" right
        match:
          - left: Point P
            right: Local maximum only
            why: It is higher than its neighbors, but S is higher still.
          - left: Point Q
            right: Absolute minimum
            why: No point is lower. A corner can be an extreme even though it has no derivative.
          - left: Point R
            right: Not an extreme
            why: Its tangent is level, but the graph is lower on its left and higher on its right.
          - left: Point S
            right: Absolute maximum
            why: It is the highest point. At an end of the interval, the slope need not be zero.
        steps:
          - title: Find the highest and lowest points overall
            text: |
              Absolute extremes depend only on height. The top is the endpoint S, at height 5, and the bottom is the corner Q, at height 1.
          - title: Compare the rounded peak with its neighbors
            text: |
              The graph is lower on both sides of P, so P is a local maximum. Its height of 4 falls short of 5, so it is not the absolute one.
          - title: Examine the other level spot
            text: |
              At R the derivative is zero, which makes it a critical point. But the graph only pauses there and keeps rising, so R is neither a peak nor a valley.
        takeaway: A zero derivative does not guarantee an extreme, and an extreme at a corner or an end does not need one.
      - id: greatest-value-of-cubic
        title: The greatest value of a cubic
        skill: 1
        variants:
          - {s: 1, k: 1, c: 4, lo: -3, hi: 3}
          - {s: -1, k: 2, c: 1, lo: -5, hi: 3}
          - {s: 1, k: 2, c: -6, lo: -3, hi: 5}
        let:
          A: s * (lo^3 - 3 * k^2 * lo) + c
          B: s * (hi^3 - 3 * k^2 * hi) + c
          where: 'A > B ? lo : hi'
        prompt: |
          Find the absolute maximum **value** of $f(x) = @{poly([s, 0, -3 * s * k^2, c])}$ on $[@{lo}, @{hi}]$.
        number:
          answer: max(A, B)
          slips:
            - value: 2 * k^3 + c
              why: That is the local maximum, at $x = @{-s * k}$. One end of the interval is higher.
            - value: where
              why: That is where the maximum occurs. Its value is the height of the graph there.
        verify: f(t) = s*t^3 - 3*s*k^2*t + c; near(answer, f(argmax(f, lo, hi)), 1e-5)
        steps:
          - title: Find the critical points
            text: |
              A polynomial is differentiable everywhere, so only zeros of the derivative count.
              $$\begin{aligned} f'(x) &= @{poly([3 * s, 0, -3 * s * k^2])} \\ &= @{3 * s}@{factor(-k)}@{factor(k)} \end{aligned}$$
              Both $-@{k}$ and $@{k}$ lie in the interval.
          - title: Evaluate the function at every candidate
            text: |
              The ends join the list, since the graph can be cut off there on its way up.

              | $x$ | $f(x)$ | Kind |
              |---|---|---|
              | $@{lo}$ | $@{A}$ | end |
              | $@{-k}$ | $@{2 * s * k^3 + c}$ | critical |
              | $@{k}$ | $@{-2 * s * k^3 + c}$ | critical |
              | $@{hi}$ | $@{B}$ | end |
          - title: Compare the heights
            text: |
              The greatest is $@{max(A, B)}$, at the end $x = @{where}$. The local peak reaches only $@{2 * k^3 + c}$.
        takeaway: On a closed interval, the ends compete with the critical points on equal terms.
      - id: mean-value-point
        title: Where the tangent matches the secant
        skill: 2
        variants:
          - {a: 1, b: 4, k: 8}
          - {a: 2, b: 8, k: 8}
          - {a: 1, b: 9, k: 18}
        let:
          m: 1 - k / (a * b)
          c: sqrt(a * b)
        prompt: |
          Find the number $c$ that the mean value theorem guarantees on $[@{a}, @{b}]$ for
          $$f(x) = x + \frac{@{k}}{x}$$
        number:
          answer: c
          slips:
            - value: (a + b) / 2
              why: That is the midpoint. It always works for a parabola, but not for this curve.
            - value: sqrt(k)
              why: That solves $f'(c) = 0$. The ends have different heights, so the slope to match is $@{m}$.
            - value: m
              why: That is the secant's slope. The number $c$ is the input at which $f'$ has that value.
        verify: f(t) = t + k/t; answer > a and answer < b and near(slope(f, answer) * (b - a), f(b) - f(a))
        steps:
          - title: Find the slope between the ends
            text: |
              The only break, at zero, is outside the interval, so the theorem applies. The end heights are $f(@{a}) = @{a + k / a}$ and $f(@{b}) = @{b + k / b}$.
              $$\frac{@{b + k / b} - @{a + k / a}}{@{b} - @{a}} = @{m}$$
          - title: Set the derivative equal to that slope
            text: |
              Parallel lines have equal slopes, and $f'(x) = 1 - @{k}/x^2$.
              $$\begin{aligned} 1 - @{k}/c^2 &= @{m} \\ @{k}/c^2 &= @{1 - m} \\ c^2 &= @{a * b} \end{aligned}$$
          - title: Keep the solution inside the interval
            text: |
              Of $@{c}$ and $-@{c}$, only $c = @{c}$ lies between @{a} and @{b}.
            figures:
              - alt: The tangent to the curve at x = @{c} is parallel to the dashed secant from x = @{a} to x = @{b}.
                plot: |
                  x 0..@{b + 1} "x" step=1
                  y 3..@{max(a + k / a, b + k / b) + 1} "y" bare
                  axes height=140
                  fn x + @{k}/x on=@{a}..@{b} blue
                  line @{a},@{a + k / a} @{b},@{b + k / b} dashed orange
                  fn @{c + k / c} + (@{m})*(x - @{c}) on=@{a}..@{b} green
                  point @{c},@{c + k / c}
        takeaway: Compute the secant's slope, solve $f'(c)$ equal to it, and keep only solutions between the ends.
      - id: bound-from-slope
        title: Limiting a value by its slope
        skill: 2
        kind: chain
        variants:
          - {a: 1, b: 5, V: 30, lo: 2, hi: 6}
          - {a: 2, b: 7, V: 11, lo: -3, hi: 4}
          - {a: 3, b: 6, V: 20, lo: 4, hi: 5}
        let:
          w: b - a
        prompt: |
          A differentiable function has $f(@{b}) = @{V}$, and $@{lo} \le f'(x) \le @{hi}$ for every $x$. What is the **largest** possible value of $f(@{a})$?
        number:
          answer: V - lo * w
          slips:
            - value: V - hi * w
              why: That is the smallest possible value. The steepest climb to a fixed end must start lowest.
            - value: V + hi * w
              why: That adds the greatest rise, as if @{a} came after @{b}. Going back to an earlier input subtracts the rise.
        verify: 'near(max(map(0:20, g(j) = ode(f(t, y) = lo + (hi - lo)*j/20, b, V, a))), answer)'
        steps:
          - title: Connect the two values through the derivative
            text: |
              By the mean value theorem, the secant's slope equals $f'(c)$ for some $c$, so it obeys the same bounds.
              $$@{lo} \le \frac{@{V} - f(@{a})}{@{b} - @{a}} \le @{hi}$$
          - title: Bound the change
            text: |
              Multiply through by the run, @{w}.
              $$@{lo * w} \le @{V} - f(@{a}) \le @{hi * w}$$
          - title: Choose the bound that makes the start highest
            text: |
              The end is fixed at @{V}, so the start is highest when the change has its least value, $@{lo * w}$.
              $$f(@{a}) \le @{V} - @{par(lo * w)} = @{V - lo * w}$$
              A straight line of slope $@{lo}$ achieves this.
        takeaway: Bounds on a derivative, multiplied by the length of an interval, bound the change across it.
      - id: minimum-with-corners
        title: A minimum with an absolute value
        skill: 1
        kind: chain
        variants:
          - {a: 2, p: 2}
          - {a: 3, p: 4}
          - {a: 3, p: 2}
        let:
          w: a + 1
        prompt: |
          What is the least value that $f(x) = |x^2 - @{a^2}| + @{p}x$ takes on $[-@{w}, @{w}]$?
        number:
          answer: -p * a
          slips:
            - value: 2 * a + 1 - p * w
              why: That compares only the ends and the zero of $f'$. The corners at $x = \pm @{a}$ are critical points too.
            - value: -a^2 - p^2 / 4
              why: That drops the absolute value bars. At $x = @{-p / 2}$ their contents are negative, so the sign flips.
            - value: a^2 + p^2 / 4
              why: That is the value where $f' = 0$, which is a local maximum.
        verify: f(t) = abs(t^2 - a^2) + p*t; near(answer, f(argmin(f, -a - 1, a + 1)), 1e-4)
        steps:
          - title: Differentiate on each side of the sign changes
            text: |
              The expression in the bars changes sign at $x = \pm @{a}$. Between those points, the bars reverse it.
              $$f'(x) = \begin{cases} -2x + @{p}, & |x| < @{a} \\ 2x + @{p}, & |x| > @{a} \end{cases}$$
          - title: List both kinds of critical point
            text: |
              The inner formula is zero at $x = @{p / 2}$. The outer one would be zero at $@{-p / 2}$, but it does not apply there. At $x = \pm @{a}$ the two formulas disagree, so $f'$ does not exist.
          - title: Compare all five candidates
            text: |
              At each corner the absolute value is zero, which leaves just $@{p}x$.

              | $x$ | $f(x)$ | Kind |
              |---|---|---|
              | $@{-w}$ | $@{2 * a + 1 - p * w}$ | end |
              | $@{-a}$ | $@{-p * a}$ | corner |
              | $@{p / 2}$ | $@{a^2 + p^2 / 4}$ | level |
              | $@{a}$ | $@{p * a}$ | corner |
              | $@{w}$ | $@{2 * a + 1 + p * w}$ | end |

              The least is $@{-p * a}$, at the left corner.
        takeaway: Points where the derivative does not exist are critical points, and an extreme can sit on one.
  - id: rising-and-falling
    title: Rising and Falling
    cards:
      - title: The sign of the derivative
        text: |
          A function **increases** on an interval where $f' > 0$ and **decreases** where $f' < 0$. A zero of $f'$ at a single point does not interrupt this: $x^3$ increases everywhere, although it is level at the origin.

          The sign of $f'$ can change only at a critical point or at a gap in the domain. Mark all of those on a number line, and find the sign in each interval between them. Factoring $f'$ makes that easy.
      - title: The first derivative test
        text: |
          Read the signs from left to right across a critical point of a continuous function:

          - positive to negative: a **local maximum**
          - negative to positive: a **local minimum**
          - no change: neither

          For $f(x) = x^3 - 3x^2$, the derivative is $3x(x - 2)$. It is positive, then negative between 0 and 2, then positive again. So there is a local maximum at $x = 0$ and a local minimum at $x = 2$.
        figures:
          - alt: The cubic rises to a peak at x = 0, falls to a valley at x = 2 and rises again. The three stretches are labeled with the sign of the derivative.
            plot: |
              x -2.5..4.5 "x" step=1
              y -5..3 "y" step=2
              axes height=150
              fn x^3 - 3*x^2 on=-1.1..3.1 blue
              point 0,0
              point 2,-4
              text -1.4,2 "f′ > 0"
              text 1,2 "f′ < 0"
              text 3.3,2 "f′ > 0"
              vline 2
      - title: Zeros without a change of sign
        text: |
          A squared factor of $f'$, such as $(x - 7)^2$, is positive on both sides of its zero. It creates a critical point but no change of sign, and so no extreme.

          A quadratic derivative $Ax^2 + Bx + C$ changes sign only if it has two different real roots, which means that its discriminant $B^2 - 4AC$ is positive. Otherwise the function keeps going in one direction.
    problems:
      - id: where-a-cubic-falls
        title: Where a cubic goes downhill
        skill: 3
        variants:
          - {p: -1, q: 3}
          - {p: 1, q: 5}
          - {p: -4, q: 2}
        prompt: |
          Throughout which interval is $f(x) = @{poly([1, -1.5 * (p + q), 3 * p * q, 2])}$ decreasing?
        choice:
          show: '$(@{it[1]}, @{it[2]})$'
          right: {value: '[p, q]'}
          wrong:
            - value: '[-q, -p]'
              why: That reverses the signs of the roots. The factor $@{factor(q)}$ is zero at $x = @{q}$.
            - value: '[-20, (p + q) / 2]'
              text: $(-\infty, @{(p + q) / 2})$
              why: That is where $f''$ is negative, so the slope is decreasing. The function decreases where the slope itself is negative.
            - value: '[q, 20]'
              text: $(@{q}, \infty)$
              why: Both factors of $f'$ are positive there, so the function is rising, even where its graph is below the axis.
        verify: f(t) = t^3 - 1.5*(p + q)*t^2 + 3*p*q*t; h = (answer[2] - answer[1]) / 50; countOf(g(j) = f(answer[1] + j*h) < f(answer[1] + (j - 1)*h), 1, 50) == 50
        steps:
          - title: Differentiate and factor
            text: |
              The direction of the graph is the sign of $f'$, and signs are easiest to read from factors.
              $$\begin{aligned} f'(x) &= @{poly([3, -3 * (p + q), 3 * p * q])} \\ &= 3@{factor(p)}@{factor(q)} \end{aligned}$$
          - title: Find the sign in each interval
            text: |
              The zeros $@{p}$ and $@{q}$ cut the line into three parts.

              | Interval | Factors | $f'$ |
              |---|---|---|
              | $x < @{p}$ | both negative | positive |
              | $@{p} < x < @{q}$ | one of each | negative |
              | $x > @{q}$ | both positive | positive |
          - title: Translate the signs into directions
            text: |
              The derivative is negative only in the middle part. So $f$ rises, falls on $(@{p}, @{q})$, and rises again.
        takeaway: A function decreases where its derivative is negative, whatever the sign of the function itself.
      - id: rank-values-from-slopes
        title: Ranking values from a slope graph
        skill: 3
        prompt: |
          The figure shows the **derivative** $f'$. Order these values of $f$ from least to greatest.
        figures:
          - alt: From x = 0 to 8, the derivative's graph stays below the axis, except that it rises to touch it at x = 3. It is about −1.5 at x = 1 and x = 5, and about −3 at x = 7.
            plot: |
              x 0..8 "x" step=1
              y -4..2 "y" step=1
              fn -1.5*(1 - cos(pi*(x - 3)/4)) "f′" at=5.5
        order:
          - text: $f(7)$
            why: The function falls all the way across, so the input farthest right has the least value.
          - text: $f(5)$
            why: The derivative is negative from 5 to 7, so $f$ is higher at 5 than at 7.
          - text: $f(3)$
            why: The graph of $f$ is level for an instant at 3, then falls on toward 5.
          - text: $f(1)$
            why: From 1 to 3 the derivative is rising but still negative, so $f$ is higher at 1.
        steps:
          - title: Look at which side of the axis the curve is on
            text: |
              Heights in this figure are slopes of $f$. They are negative everywhere except at $x = 3$, where the slope is zero.
          - title: Interpret the hump
            text: |
              From 1 to 3 the curve climbs toward the axis. That means $f$ is falling more and more gently, not that it is rising. After a level instant it falls again.
          - title: Turn the direction into an order
            text: |
              A decreasing function has smaller values at larger inputs.
              $$f(7) < f(5) < f(3) < f(1)$$
            figures:
              - alt: One possible graph of f falls from left to right, flattening for an instant at x = 3.
                plot: |
                  x 0..8 "x" step=1
                  y 0..18 "y" bare
                  axes height=130
                  fn 17 - 1.5*x + 6/pi*sin(pi*(x - 3)/4) "f" at=6
                  point 1,15.5-6/pi
                  point 3,12.5
                  point 5,9.5+6/pi
                  point 7,6.5
        takeaway: On a graph of $f'$, being above or below the axis tells you the direction of $f$, and rising or falling does not.
      - id: classify-from-factors
        title: Classifying from a factored derivative
        skill: 4
        variants:
          - {a: -2, b: 1, c: 4}
          - {a: -3, b: 2, c: 5}
        prompt: |
          A function has the derivative below. Match each input to what $f$ has there.
          $$f'(x) = @{factor(a)}@{factor(b)}^2(@{c} - x)$$
        match:
          - left: $x = @{a}$
            right: A local minimum
            why: The derivative changes from negative to positive, so $f$ stops falling and starts rising.
          - left: $x = 0$
            right: A sloping tangent
            why: Here $f'(0) = @{-a * b^2 * c}$, so this is not a critical point.
          - left: $x = @{b}$
            right: A level spot, no extreme
            why: The squared factor makes $f'$ zero without changing its sign.
          - left: $x = @{c}$
            right: A local maximum
            why: The factor $@{c} - x$ turns negative here, so $f$ stops rising and starts falling.
        steps:
          - title: List the zeros of the derivative
            text: |
              We are given $f'$ already, so there is nothing to differentiate. Its factors vanish at $@{a}$, $@{b}$ and $@{c}$. At $x = 0$ none does, so the tangent slopes.
          - title: Track the sign from left to right
            text: |
              The squared factor is never negative. The factor $@{factor(a)}$ is positive to the right of $@{a}$, and $(@{c} - x)$ is positive to the **left** of @{c}.

              | Interval | $f'$ | $f$ |
              |---|---|---|
              | $x < @{a}$ | negative | falls |
              | $@{a} < x < @{b}$ | positive | rises |
              | $@{b} < x < @{c}$ | positive | rises |
              | $x > @{c}$ | negative | falls |
          - title: Read each change of direction
            text: |
              Falling then rising makes a minimum at $@{a}$, and rising then falling makes a maximum at @{c}. At @{b} the function rises on both sides, so it only levels off.
        takeaway: A critical point is an extreme when the derivative changes sign there, and a squared factor gives no change.
      - id: peak-beside-asymptote
        title: A local maximum beside an asymptote
        skill: 4
        kind: chain
        variants:
          - {a: 1, c: 3}
          - {a: 1, c: 8}
          - {a: 2, c: 21}
        let:
          p: a - sqrt(a^2 + c)
          q: a + sqrt(a^2 + c)
        prompt: |
          This function has one local maximum. What is the **value** of $f$ there?
          $$f(x) = \frac{x^2 + @{c}}{x - @{a}}$$
        number:
          answer: 2 * p
          slips:
            - value: 2 * q
              why: That picks the higher critical value, but it is a local minimum. The two lie on separate branches, so their heights cannot classify them.
            - value: p
              why: That is the input at which the local maximum occurs. Put it into $f$ to get the value.
        verify: f(t) = (t^2 + c) / (t - a); near(answer, f(argmax(f, -20, a - 0.1)), 1e-5)
        steps:
          - title: Differentiate and factor the top
            text: |
              The quotient rule's top is $2x(x - @{a}) - (x^2 + @{c})$, which simplifies to $@{poly([1, -2 * a, -c])}$.
              $$f'(x) = \frac{@{factor(p)}@{factor(q)}}{(x - @{a})^2}$$
          - title: Find where the sign goes from positive to negative
            text: |
              The squared bottom is positive wherever $f$ is defined, so the top decides. It is positive left of $@{p}$, negative between $@{p}$ and @{q}, and positive after that. The local maximum is at $x = @{p}$.
          - title: Evaluate the function there
            text: |
              The height comes from $f$, not $f'$.
              $$f(@{p}) = \frac{@{p^2} + @{c}}{@{p} - @{a}} = @{2 * p}$$
              This is below the local minimum of @{2 * q}, because an asymptote separates the two.
            figures:
              - alt: The left branch peaks at (@{p}, @{2 * p}). Beyond the asymptote at x = @{a}, the right branch has a valley at (@{q}, @{2 * q}).
                plot: |
                  x -8..12 "x" step=4
                  y -24..32 "y" step=8
                  fn (x^2 + @{c})/(x - @{a}) blue
                  vline @{a}
                  point @{p},@{2 * p}
                  point @{q},@{2 * q}
        takeaway: Classify a critical point by the signs of $f'$ around it, since a local maximum can be lower than a local minimum.
      - id: always-increasing
        title: Keeping a cubic increasing
        skill: 3
        kind: chain
        variants:
          - {p: 12}
          - {p: 27}
          - {p: 48}
        let:
          K: sqrt(3 * p)
        prompt: |
          What is the largest value of $k$ for which $f(x) = x^3 + kx^2 + @{p}x$ is increasing on the whole real line?
        number:
          answer: K
          slips:
            - value: 2 * K
              why: That uses $k$ as the middle coefficient in the discriminant. In $f'$ that coefficient is $2k$.
            - value: 2 * sqrt(p)
              why: That uses the discriminant of $x^2 + kx + @{p}$, which concerns the zeros of $f$. Direction depends on the zeros of $f'$.
            - value: 3 * p
              why: That is the bound on $k^2$. Its square root bounds $k$.
        verify: f(t) = t^3 + answer*t^2 + p*t; d(u) = (f(u + 1e-4) - f(u - 1e-4)) / 2e-4; abs(d(argmin(d, -60, 10))) < 1e-3
        steps:
          - title: Say what the derivative must do
            text: |
              The function increases everywhere as long as its derivative never dips below zero.
              $$f'(x) = 3x^2 + 2kx + @{p}$$
          - title: Keep the parabola from crossing the axis
            text: |
              This parabola opens upward, so it is negative only between two different roots. To have no such pair, its discriminant must not be positive.
              $$\begin{aligned} (2k)^2 - 4(3)(@{p}) &\le 0 \\ k^2 &\le @{3 * p} \end{aligned}$$
              So $-@{K} \le k \le @{K}$.
          - title: Check the borderline case
            text: |
              With $k = @{K}$, the derivative is $3(x + @{K / 3})^2$. It is zero at one point and positive elsewhere, so $f$ still increases.
        takeaway: A cubic keeps one direction exactly when its derivative's discriminant is zero or negative.
  - id: concavity
    title: How a Curve Bends
    cards:
      - title: The second derivative bends the graph
        text: |
          Where $f'' > 0$, the slope is increasing and the graph is **concave up**, like part of a cup. Where $f'' < 0$, the slope is decreasing and the graph is **concave down**, like part of a cap.

          Bending is separate from direction. A cup has a falling side and a rising side, and so does a cap. The sign of $f''$ picks the shape, and the sign of $f'$ picks the side.
        figures:
          - alt: A cup-shaped curve is labeled with a positive second derivative, and a cap-shaped curve with a negative one.
            plot: |
              x 0..12 hidden
              y 0..5 hidden
              axes height=110 nogrid
              fn 1.6 + 0.7*(x - 3)^2 on=1..5 blue
              fn 4.4 - 0.7*(x - 9)^2 on=7..11 orange
              text 3,0.6 "f″ > 0"
              text 9,0.6 "f″ < 0"
      - title: Inflection points
        text: |
          An **inflection point** is a point of the graph where the concavity changes. Look where $f''$ is zero or undefined, then check that its **sign** really changes.

          For $f(x) = 6x^2 - x^3$,
          $$\begin{aligned} f'(x) &= 12x - 3x^2 \\ f''(x) &= 12 - 6x \end{aligned}$$
          The sign of $f''$ goes from positive to negative at $x = 2$. There the slope stops growing and starts shrinking, so this inflection point is a peak of $f'$: the place where $f$ climbs most steeply.
    problems:
      - id: four-arcs
        title: Four arcs and their signs
        skill: 6
        prompt: |
          Each arc is part of the graph of a function. Match it to the signs of the derivatives along it.
        figures:
          - alt: Four arcs. P falls steeply and then flattens. Q rises steeply and then flattens. R falls gently and then steeply. S rises gently and then steeply.
            plot: |
              x 0..16 hidden
              y 0..6 hidden
              axes height=120 nogrid
              fn 1.5 + 0.35*(x - 3.8)^2 on=0.6..3.4 blue
              fn 5.2 - 0.35*(x - 7.8)^2 on=4.6..7.4 blue
              fn 5.2 - 0.35*(x - 8.4)^2 on=8.8..11.6 blue
              fn 1.5 + 0.35*(x - 12.3)^2 on=12.7..15.5 blue
              text 2,0.6 "P"
              text 6,0.6 "Q"
              text 10.2,0.6 "R"
              text 14.1,0.6 "S"
        match:
          - left: Arc P
            right: $f' < 0$, $f'' > 0$
            why: It falls, and its slope increases from very negative toward zero.
          - left: Arc Q
            right: $f' > 0$, $f'' < 0$
            why: It rises, and its slope decreases as it flattens.
          - left: Arc R
            right: $f' < 0$, $f'' < 0$
            why: It falls, and its slope becomes ever more negative.
          - left: Arc S
            right: $f' > 0$, $f'' > 0$
            why: It rises, and its slope keeps growing.
        steps:
          - title: Sort the arcs by direction
            text: |
              From left to right, Q and S go up, so they have $f' > 0$. Arcs P and R go down, so they have $f' < 0$.
          - title: Sort them by the way they bend
            text: |
              Arcs P and S are the two sides of a cup, so they have $f'' > 0$. Arcs Q and R are the two sides of a cap, so they have $f'' < 0$.
          - title: Check the falling arcs with sample slopes
            text: |
              Along P the slope might go from $-3$ to $-1$. The arc gets flatter, yet that is an increase, which confirms $f'' > 0$. Along R it goes from $-1$ to $-3$, a decrease.
        takeaway: The first derivative gives the direction and the second gives the bend, and each can have either sign.
      - id: true-inflection
        title: Inflection points of a quintic
        skill: 5
        variants:
          - {k: 3}
          - {k: 6}
          - {k: -3}
        prompt: |
          Where does the graph of $f(x) = @{poly([3, -5 * k, 0, 0, 0, 0])}$ have an inflection point?
        choice:
          right:
            value: '[k, k]'
            text: At $x = @{k}$ only
          wrong:
            - value: '[0, k]'
              text: At $x = 0$ and $x = @{k}$
              why: That takes every zero of $f''$. The factor $x^2$ does not change sign at 0, so the concavity stays the same.
            - value: '[0, 4 * k / 3]'
              text: At $x = 0$ and $x = @{4 * k / 3}$
              why: Those are the zeros of $f'$, where the tangent is level. Concavity depends on $f''$.
            - value: '[5 * k / 3, 5 * k / 3]'
              text: At $x = @{5 * k / 3}$ only
              why: That is where $f$ itself changes sign. An inflection point needs $f''$ to change sign.
        verify: f(t) = 3*t^5 - 5*k*t^4; turn(u) = slope(f, u - 0.2, 2) * slope(f, u + 0.2, 2) < 0; turn(answer[1]) and turn(answer[2])
        steps:
          - title: Differentiate twice
            text: |
              Concavity is the way the slope is changing, so we need the derivative of the derivative.
              $$\begin{aligned} f'(x) &= @{poly([15, -20 * k, 0, 0, 0])} \\ f''(x) &= @{poly([60, -60 * k, 0, 0])} \end{aligned}$$
          - title: Factor to find the candidates
            text: |
              A polynomial can change sign only at a zero.
              $$f''(x) = 60x^2@{factor(k)}$$
              The candidates are $x = 0$ and $x = @{k}$.
          - title: Test each for a change of sign
            text: |
              The factor $60x^2$ is positive on both sides of 0, so nothing changes there. The factor $@{factor(k)}$ goes from negative to positive at $@{k}$, where the graph switches from concave down to concave up.
        takeaway: A zero of the second derivative is an inflection point only if the sign changes there.
      - id: graph-from-signs
        title: Picking a curve from its signs
        skill: 6
        kind: chain
        variants:
          - {d: 1, s: 1, key: p}
          - {d: -1, s: 1, key: s}
          - {d: -1, s: -1, key: q}
        prompt: |
          A function has $f'(x)$ @{d > 0 ? "positive" : "negative"} for every $x$. Its second derivative is @{s > 0 ? "positive" : "negative"} for $x < 0$ and @{s > 0 ? "negative" : "positive"} for $x > 0$. Which curve could be its graph?
        figures:
          - alt: P rises and Q falls. Both are steepest at the origin and flatten toward each end.
            plot: |
              x -4..4 "x" step=2
              y -4..4 "y" bare
              axes height=140
              fn 2.5*tanh(0.8*x) "P" blue at=3 above
              fn -2.5*tanh(0.8*x) "Q" dashed orange at=-3 above
          - alt: R rises and S falls. Both are gentlest at the origin and get steeper toward each end.
            plot: |
              x -4..4 "x" step=2
              y -4..4 "y" bare
              axes height=140
              fn 0.25*x + 0.045*x^3 "R" blue at=3 above-left
              fn -0.25*x - 0.045*x^3 "S" dashed orange at=-3 above-right
        choice:
          pick: key
          shuffle: false
          options:
            - id: p
              text: Curve P
              value: '"2.5*tanh(0.8*x)"'
              why: This curve rises throughout, so its first derivative is positive. The bend alone does not settle the choice.
            - id: q
              text: Curve Q
              value: '"-2.5*tanh(0.8*x)"'
              why: Left of zero this curve falls ever more steeply. Its slope is decreasing there, so its second derivative is negative.
            - id: r
              text: Curve R
              value: '"0.25*x + 0.045*x^3"'
              why: '@{d > 0 ? "This curve has the right direction, but it bends like a cap on the left and a cup on the right." : "This curve rises throughout, but a negative first derivative needs a curve that falls."}'
            - id: s
              text: Curve S
              value: '"-0.25*x - 0.045*x^3"'
              why: '@{d > 0 ? "This curve bends the right way, but it falls, so its first derivative is negative." : "Left of zero this curve falls ever more gently. Its slope is increasing there, so its second derivative is positive."}'
        verify: sign(slope(answer, 1)) == d and sign(slope(answer, -1, 2)) == s and sign(slope(answer, 1, 2)) == -s
        steps:
          - title: Use the first derivative to fix the direction
            text: |
              The slope is always @{d > 0 ? "positive" : "negative"}, so the graph @{d > 0 ? "rises" : "falls"} from left to right. That leaves @{d > 0 ? "P and R" : "Q and S"}.
          - title: Work out how the steepness changes on the left
            text: |
              For $x < 0$, the sign of $f''$ says that the slope is @{s > 0 ? "increasing" : "decreasing"}. That moves a @{d > 0 ? "positive" : "negative"} slope @{d * s > 0 ? "away from" : "toward"} zero, so the graph gets @{d * s > 0 ? "steeper" : "flatter"} as it nears the origin.
          - title: Confirm on the right
            text: |
              Past the origin $f''$ changes sign, so the graph gets @{d * s > 0 ? "flatter" : "steeper"} again. Of the two candidates, the one that is @{d * s > 0 ? "steepest" : "gentlest"} in the middle is @{key == "p" ? "P" : key == "q" ? "Q" : "S"}.
        takeaway: A graph steepens where its first two derivatives share a sign, and flattens where their signs differ.
      - id: concavity-from-slope-graph
        title: Concavity from a slope graph
        skill: 5
        kind: chain
        variants:
          - {d: 0}
          - {d: 1}
          - {d: -1}
        prompt: |
          This is the graph of the **derivative** $f'$. Throughout which interval is the graph of $f$ concave down?
        figures:
          - alt: The derivative is a wave drawn from x = 0 to 8. It rises to a peak at (@{2 + d}, 3), falls through the axis at x = @{4 + d} to a valley at (@{6 + d}, −3), and rises again.
            plot: |
              x 0..8 "x" step=1
              y -4..4 "y" step=2
              fn 3*sin(pi*(x - (@{d}))/4) "f′" at=@{3 + d}
        choice:
          show: '$@{it[1]} < x < @{it[2]}$'
          right: {value: '[2 + d, 6 + d]'}
          wrong:
            - value: '[4 + d, min(8, 8 + d)]'
              why: There $f'$ is negative, so $f$ is decreasing. Concavity depends on whether $f'$ is falling.
            - value: '[max(0, d), 4 + d]'
              why: That is where the curve in the figure bends like a cap. It shows the concavity of $f'$, not of $f$.
            - value: '[0, 2 + d]'
              why: There $f'$ is rising, so the slope of $f$ is increasing and its graph is concave up.
        verify: f(t) = -12/pi*cos(pi*(t - d)/4); h = (answer[2] - answer[1]) / 40; countOf(g(j) = 2*f(answer[1] + j*h) > f(answer[1] + (j - 1)*h) + f(answer[1] + (j + 1)*h), 1, 39) == 39
        steps:
          - title: Restate concavity in terms of the slope
            text: |
              The graph of $f$ is concave down where its slope is decreasing. The figure plots that slope, so we want the stretch where the drawn curve goes downhill.
          - title: Find that stretch
            text: |
              The curve falls from its peak at $x = @{2 + d}$ to its valley at $x = @{6 + d}$. So $f'' < 0$ for $@{2 + d} < x < @{6 + d}$.
          - title: See what the crossing means
            text: |
              At $x = @{4 + d}$ the derivative turns negative, so $f$ passes over a peak. It bends like a cap on both sides, and its concavity changes only where $f'$ turns around.
        takeaway: The peaks and valleys of $f'$ are the inflection points of $f$.
      - id: steepest-part-of-dune
        title: The steepest part of a dune
        skill: 5
        kind: chain
        variants:
          - {H: 2, c: 18}
          - {H: 4, c: 50}
          - {H: 3, c: 32}
        let:
          v: c / 2
        prompt: |
          At a horizontal distance of $x$ meters from its crest, a sand dune has height
          $$h(x) = @{H}e^{-x^2/@{c}}$$
          in meters. How far from the crest, horizontally, is the dune steepest?
        number:
          answer: sqrt(v)
          unit: m
          slips:
            - value: '0'
              why: That solves $h' = 0$, which finds the crest, where the dune is level. The slope is most extreme where $h'' = 0$.
            - value: v
              why: That is $x^2$ at the steepest point. The distance is its square root.
        verify: h(t) = H*exp(-t^2/c); near(answer, argmax(d(u) = h(u - 0.001) - h(u + 0.001), 0, 20), 1e-3)
        steps:
          - title: Find a formula for the slope
            text: |
              The exponent has derivative $-2x/@{c} = -x/@{v}$, so by the chain rule
              $$h'(x) = -\frac{x}{@{v}}\,h(x)$$
          - title: Differentiate the slope
            text: |
              We want an extreme of $h'$, so we need $h''$. Use the product rule, then replace $h'$ with the formula above.
              $$\begin{aligned} h'' &= -\frac{1}{@{v}}\,h - \frac{x}{@{v}}\,h' \\ &= \frac{x^2 - @{v}}{@{v^2}}\,h \end{aligned}$$
          - title: Find where the bend changes
            text: |
              The height $h$ is always positive, so $h''$ changes sign where $x^2 = @{v}$. Out to $x = @{sqrt(v)}$ m the downhill slope keeps getting more negative, and beyond that it eases. This inflection point is the steepest place.
        takeaway: The steepest point of a smooth slope is an inflection point, because it is an extreme of the derivative.
