skills:
  - Evaluate piecewise functions
  - Connect an absolute value function with its graph
  - Write the equation of a shifted graph
  - Predict the effect of a stretch or reflection
  - Solve three linear equations by elimination
  - Optimize a linear objective over a feasible region
lessons:
  - id: functions-in-pieces
    title: Functions in Pieces
    cards:
      - title: The input chooses the rule
        text: |
          A **piecewise function** has different rules on different intervals. Test the input against the conditions, and use only the rule whose condition it meets.
          $$f(x) = \begin{cases} 2x, & x < 1 \\ 9 - x, & x \ge 1 \end{cases}$$
          Here $f(0) = 0$. The boundary belongs to the second rule, so $f(1) = 8$. Each input gets exactly one output, so it is still a single function.
      - title: Absolute value makes a V
        text: |
          The graph of $y = a|x - h| + k$ is two straight pieces that meet at the **vertex** $(h, k)$, where the inside of the bars is zero.

          The right arm has slope $a$, and the left arm has slope $-a$. The V opens up when $a$ is positive and down when it is negative.
        figures:
          - alt: A V with its vertex at (1, −2) and a right arm of slope 1.
            plot: |
              x -3..5 "x" step=1
              y -3..3 "y" step=1
              axes equal
              fn abs(x - 1) - 2
              point 1,-2 "(1, −2)" right
    problems:
      - id: rule-at-the-boundary
        title: Two values of a piecewise function
        skill: 1
        variants:
          - {c: 3, m: 2, b: 7, p: 5}
          - {c: 2, m: 4, b: 1, p: 6}
          - {c: 4, m: 3, b: 9, p: 7}
        prompt: |
          Find $f(@{c}) + f(@{p})$.
          $$f(x) = \begin{cases} x^2, & x \le @{c} \\ @{m}x + @{b}, & x > @{c} \end{cases}$$
        number:
          answer: c^2 + m * p + b
          slips:
            - value: m * c + b + m * p + b
              why: That uses the second rule at $x = @{c}$, but its condition leaves @{c} out.
        verify: 'answer == sum(map([c, p], f(x) = x > c ? m * x + b : x * x))'
        steps:
          - title: Find which condition includes the boundary
            text: |
              The sign $\le$ allows equality, so $x = @{c}$ takes the first rule: $f(@{c}) = @{c}^2 = @{c^2}$.
          - title: Test the other input separately
            text: |
              Since $@{p} > @{c}$, it takes the second rule.
              $$f(@{p}) = @{m}(@{p}) + @{b} = @{m * p + b}$$
          - title: Add the two outputs
            text: |
              Their sum is $@{c^2} + @{m * p + b} = @{c^2 + m * p + b}$.
        takeaway: At a boundary, use the rule whose inequality allows equality.
      - id: equation-of-a-v
        title: The equation of a V
        skill: 2
        variants:
          - {a: 2, h: -2, k: -3}
          - {a: -2, h: 1, k: 4}
          - {a: 3, h: 2, k: -4}
        prompt: |
          Which equation has this graph?
        figures:
          - alt: A V has its vertex at (@{h}, @{k}) and passes through (@{h + 1}, @{k + a}).
            plot: |
              x -5..5 "x" step=1
              y -5..5 "y" step=1
              fn (@{a})*abs(x - (@{h})) + (@{k})
              point @{h},@{k}
              point @{h + 1},@{k + a}
        choice:
          show: '$y = @{it[1]}|x @{signed(-it[2])}| @{signed(it[3])}$'
          right: {value: '[a, h, k]'}
          wrong:
            - value: '[a, -h, k]'
              why: The inside of these bars is zero at $x = @{-h}$, on the wrong side of the axis.
            - value: '[-a, h, k]'
              why: This has the right vertex, but it opens the other way.
            - value: '[a, k, h]'
              why: That swaps the two coordinates of the vertex.
        verify: sameFn(f(x) = answer[1] * abs(x - answer[2]) + answer[3], "a*sqrt((x - h)^2) + k")
        steps:
          - title: Locate the corner
            text: |
              The vertex is $(@{h}, @{k})$. The inside of the bars must be zero there, so it is $x @{signed(-h)}$, and the constant is @{k}.
          - title: Read the slope of the right arm
            text: |
              One unit to the right, the height is @{k + a}.
              $$a = @{k + a} - @{par(k)} = @{a}$$
          - title: Assemble the equation
            text: |
              That slope multiplies the bars.
              $$y = @{a}|x @{signed(-h)}| @{signed(k)}$$
        takeaway: A V is fixed by its vertex and the slope of its right arm.
      - id: four-vertices
        title: Vertices from equations
        skill: 2
        prompt: |
          Match each function to the vertex of its graph.
        match:
          - left: $y = |x - 6|$
            right: $(6, 0)$
            why: The inside is zero at $x = 6$, and nothing is added.
          - left: $y = |x| - 6$
            right: $(0, -6)$
            why: The 6 is outside the bars, so it lowers the corner.
          - left: $y = |2x + 6|$
            right: $(-3, 0)$
            why: The inside is zero when $2x = -6$.
          - left: $y = 6 - |x|$
            right: $(0, 6)$
            why: At $x = 0$, nothing is taken from the 6.
        steps:
          - title: Find where each pair of bars holds zero
            text: |
              That is where the graph turns. It happens at $x = 6$ for $|x - 6|$, and at $x = 0$ for $|x|$.
          - title: Solve when the inside has a coefficient
            text: |
              From $2x + 6 = 0$ we get $x = -3$, not $-6$.
          - title: Read the height that remains
            text: |
              With the bars equal to zero, only the outside constant is left. It is $-6$ for $|x| - 6$, 6 for $6 - |x|$, and 0 for the others.
        takeaway: Set the inside of the bars to zero to find an absolute value graph's corner.
      - id: tiered-water-bill
        title: Usage from a tiered bill
        skill: 1
        kind: chain
        variants:
          - {c: 10, a: 3, b: 5, B: 75}
          - {c: 12, a: 2, b: 4, B: 56}
          - {c: 15, a: 4, b: 6, B: 96}
        prompt: |
          Water costs \$@{a} per cubic meter for the first @{c} m³, and \$@{b} per cubic meter for any beyond that. A bill is \$@{B}. How much water was used?
        number:
          answer: c + (B - a * c) / b
          unit: m³
          slips:
            - value: B / b
              why: That charges the higher rate on all the water, including the first @{c} m³.
            - value: (B - a * c) / b
              why: That is only the water beyond the first tier.
        verify: 'sumOf(f(x) = x <= c ? a : b, 1, round(answer)) == B'
        steps:
          - title: Decide which piece the bill falls in
            text: |
              A full first tier costs $@{a} \times @{c} = @{a * c}$ dollars. The bill is larger, so the second rule applies.
          - title: Write that piece's rule
            text: |
              For $x$ cubic meters, only $x - @{c}$ are charged at the higher rate.
              $$@{a * c} + @{b}(x - @{c}) = @{B}$$
          - title: Solve it
            text: |
              The extra water cost \$@{B - a * c}.
              $$x = @{c} + \frac{@{B - a * c}}{@{b}} = @{c + (B - a * c) / b}$$
        takeaway: To work back from an output, first find the piece that can produce it.
      - id: width-of-a-tent
        title: The width of a V at the axis
        skill: 2
        kind: chain
        variants:
          - {a: 2, h: 5, k: 6}
          - {a: 1.5, h: 7, k: 6}
          - {a: 1.6, h: 9, k: 8}
        prompt: |
          The front of a tent follows $y = @{k} - @{a}|x - @{h}|$, in feet, and the ground is $y = 0$. How wide is the tent at the ground?
        figures:
          - alt: An upside-down V stands on the horizontal axis, to the right of the origin.
            plot: |
              x 0..@{2 * h} "x" bare
              y 0..@{k + 1} "y" bare
              axes height=110
              line @{h - k / a},0 @{h},@{k} @{h + k / a},0 fill
        number:
          answer: 2 * k / a
          unit: ft
          slips:
            - value: k / a
              why: That is the distance from the center to one edge.
            - value: h + k / a
              why: That is the position of the right edge, but the left edge is not at zero.
        verify: near(answer, root("k - a*abs(x - h)", h, 50) - root("k - a*abs(x - h)", 0, h))
        steps:
          - title: Set the height to ground level
            text: |
              Then $@{a}|x - @{h}| = @{k}$, so $|x - @{h}| = @{k / a}$.
          - title: Find both edges
            text: |
              They are @{k / a} ft on either side of the center, at $x = @{h - k / a}$ and $x = @{h + k / a}$.
          - title: Measure between them
            text: |
              The width is $@{h + k / a} - @{h - k / a} = @{2 * k / a}$ ft.
        takeaway: A V meets a horizontal line at two points equally far from its axis of symmetry.
  - id: moving-graphs
    title: Moving and Stretching Graphs
    cards:
      - title: Outside changes act on heights
        text: |
          Whatever is done **outside** a function changes its outputs, just as written. So $f(x) + 5$ moves the graph up 5, $2f(x)$ doubles every height, and $-f(x)$ flips the graph over the $x$-axis.

          Follow the order of operations. In $2f(x) + 5$, a height of 1 becomes 7.
      - title: Inside changes act backward
        text: |
          Whatever is done **inside** changes which $x$ is needed to get the same output, so it acts in reverse.

          The graph of $f(x - 8)$ is moved 8 to the **right**. The graph of $f(5x)$ is squeezed to a fifth of its width, and that of $f(-x)$ is flipped over the $y$-axis.
    problems:
      - id: shift-a-root
        title: Shifting the square root graph
        skill: 3
        variants:
          - {l: 4, d: 7}
          - {l: 6, d: 2}
        prompt: |
          The graph of $y = \sqrt{x}$ is moved @{l} units left and @{d} units down. What is its new equation?
        choice:
          right: $y = \sqrt{x + @{l}} - @{d}$
          wrong:
            - text: $y = \sqrt{x - @{l}} - @{d}$
              why: This starts at $x = @{l}$, so it has moved right.
            - text: $y = \sqrt{x + @{d}} - @{l}$
              why: That swaps the horizontal and vertical shifts.
            - text: $y = \sqrt{x + @{l}} + @{d}$
              why: Only the inside works backward. Adding outside moves the graph up.
        steps:
          - title: Track one landmark point
            text: |
              The graph begins at $(0, 0)$, which moves to $(-@{l}, -@{d})$.
          - title: Make the inside zero at the new start
            text: |
              The expression $x + @{l}$ is zero at $x = -@{l}$, so it goes under the root.
          - title: Lower every output
            text: |
              Subtracting outside the root gives $y = \sqrt{x + @{l}} - @{d}$.
        takeaway: Adding inside a function moves its graph to the left.
      - id: images-of-a-point
        title: Where one point goes
        skill: 4
        variants:
          - {p: 6, q: 4}
          - {p: 8, q: 3}
        prompt: |
          The point $(@{p}, @{q})$ is on the graph of $y = f(x)$. Match each new graph to the point that it must contain.
        match:
          - left: $y = 2f(x)$
            right: $(@{p}, @{2 * q})$
            why: The same input gives twice the output.
          - left: $y = f(2x)$
            right: $(@{p / 2}, @{q})$
            why: Doubling @{p / 2} gives $f$ its known input.
          - left: $y = -f(x)$
            right: $(@{p}, -@{q})$
            why: The output changes sign.
          - left: $y = f(-x)$
            right: $(-@{p}, @{q})$
            why: The input must be $-@{p}$ for $f$ to receive @{p}.
        steps:
          - title: State the one fact you have
            text: |
              We know only that $f(@{p}) = @{q}$, so the inside must equal @{p} each time.
          - title: Solve for the input where the inside has changed
            text: |
              From $2x = @{p}$ we get $x = @{p / 2}$, and from $-x = @{p}$ we get $x = -@{p}$. Both keep the height @{q}.
          - title: Apply the outside changes to the height
            text: |
              Those keep $x = @{p}$, and turn the height into @{2 * q} or $-@{q}$.
        takeaway: Inside changes move a point sideways, and outside changes move it vertically.
      - id: squeezed-domain
        title: The domain after an inside factor
        skill: 4
        variants:
          - {a: -6, b: 12, k: 3}
          - {a: -8, b: 20, k: 4}
          - {a: -4, b: 10, k: 2}
        prompt: |
          A function $f$ is defined for $@{a} \le x \le @{b}$. On what interval is $g(x) = f(-@{k}x)$ defined?
        choice:
          show: '$@{it[1]} \le x \le @{it[2]}$'
          right: {value: '[-b / k, -a / k]'}
          wrong:
            - value: '[a / k, b / k]'
              why: That squeezes the interval but ignores the reflection.
            - value: '[-b * k, -a * k]'
              why: That stretches the interval. Multiplying the input reaches the ends sooner.
            - value: '[a, b]'
              why: The domain would be unchanged only if the factor were outside $f$.
        verify: -k * answer[1] == b and -k * answer[2] == a
        steps:
          - title: Say what the original function must receive
            text: |
              Its input is now $-@{k}x$, so we need $@{a} \le -@{k}x \le @{b}$.
          - title: Divide by the inside factor
            text: |
              Dividing by a negative reverses both inequalities.
              $$@{-a / k} \ge x \ge @{-b / k}$$
          - title: Check against the picture
            text: |
              The width has shrunk from @{b - a} to @{(b - a) / k}, and the longer side has flipped to the left.
        takeaway: A factor inside a function divides every x-coordinate on its graph.
      - id: shift-a-quadratic
        title: The intercept after a shift
        skill: 3
        kind: chain
        variants:
          - {b: 6, c: 1, r: 2, u: 3}
          - {b: 2, c: 5, r: 3, u: 4}
          - {b: 5, c: 2, r: 4, u: 7}
        let:
          v: r^2 - b * r + c
        prompt: |
          The graph of $y = x^2 + @{b}x + @{c}$ is moved @{r} units right and @{u} units up. At what height does the new graph cross the $y$-axis?
        number:
          answer: v + u
          slips:
            - value: r^2 + b * r + c + u
              why: That replaces $x$ by $x + @{r}$, which moves the graph left.
            - value: r^2 + c + u
              why: That shifts only the squared term. Every $x$ must be replaced.
        verify: near(answer, (r - b / 2)^2 + c - b^2 / 4 + u)
        steps:
          - title: Write the new function in terms of the old
            text: |
              Call the original $f$. The moved graph is $y = f(x - @{r}) + @{u}$.
          - title: Find the old point that lands on the axis
            text: |
              At $x = 0$, the input to $f$ is $-@{r}$.
              $$(-@{r})^2 + @{b}(-@{r}) + @{c} = @{v}$$
          - title: Raise it with the rest of the graph
            text: |
              The intercept is $@{v} + @{u} = @{v + u}$.
        takeaway: A horizontal shift replaces every x in the formula.
      - id: shift-then-stretch
        title: Transformations in a given order
        skill: 4
        kind: chain
        variants:
          - {u: 4, k: 3}
          - {u: 5, k: 2}
          - {u: 2, k: 6}
        prompt: |
          The graph of $y = x^2$ is moved up @{u} units, then stretched away from the $x$-axis by a factor of @{k}, and then reflected over the $x$-axis. What is the result?
        choice:
          show: '$y = @{poly([it[1], 0, it[2]])}$'
          right: {value: '[-k, -k * u]'}
          wrong:
            - value: '[-k, u]'
              why: That makes the shift last. Done first, it gets stretched and flipped too.
            - value: '[-k, -u]'
              why: That flips the shift without stretching it.
            - value: '[-k, k * u]'
              why: That flips the parabola about its own vertex, not over the axis.
        verify: answer[2] == -(k * (0 + u)) and answer[1] + answer[2] == -(k * (1 + u))
        steps:
          - title: Apply the moves one at a time
            text: |
              The shift comes first and gives $y = x^2 + @{u}$.
          - title: Stretch the whole output
            text: |
              Every height is multiplied, including the part that the shift added.
              $$y = @{k}(x^2 + @{u}) = @{k}x^2 + @{k * u}$$
          - title: Reflect the whole output
            text: |
              Each height changes sign.
              $$y = -@{k}x^2 - @{k * u}$$
        takeaway: Each vertical transformation acts on everything that came before it.
  - id: bigger-systems
    title: Bigger Systems
    cards:
      - title: Three equations become two
        text: |
          Adding or subtracting equations can cancel a variable. Cancel the **same** one from two different pairs, and you are left with two equations in two unknowns.

          For example, subtracting $x + y + z = 9$ from $x + y + 3z = 11$ gives $2z = 2$. Once you know one value, substitute back for the others.
      - title: The best point is a corner
        text: |
          Limits written as linear inequalities mark out a **feasible region**. On a bounded region, a linear **objective** such as $P = x + 2y$ reaches its greatest value at a corner.

          Find each corner by solving the two boundary equations that meet there, and keep it only if it obeys every limit. Then compare the objective's values.
    problems:
      - id: elimination-plan
        title: A plan for three equations
        skill: 5
        prompt: |
          Put these stages in order to solve three linear equations in $x$, $y$ and $z$.
        order:
          - text: Cancel $z$ from two pairs of the equations
            why: It is the only stage that can start from the three given equations.
          - text: Cancel $y$ between the two new equations
            why: Those two equations come from removing $z$.
          - text: Put the value of $x$ into an equation in $x$ and $y$
            why: The value of $x$ is known only once $y$ has gone too.
          - text: Put $x$ and $y$ into an original equation
            why: Finding $z$ needs both of the other values.
        steps:
          - title: Reduce the number of unknowns
            text: |
              Removing $z$ twice leaves two equations in $x$ and $y$.
          - title: Reduce it again
            text: |
              Combining those to remove $y$ leaves one equation, which gives $x$.
          - title: Climb back up
            text: |
              Knowing $x$ turns a two-variable equation into one for $y$. Knowing both turns an original equation into one for $z$.
        takeaway: Eliminate down to one unknown, and then substitute back in reverse order.
      - id: best-corner
        title: The greatest value on a region
        skill: 6
        variants:
          - {a: 3, b: 4}
          - {a: 2, b: 7}
          - {a: 9, b: 2}
        prompt: |
          What is the greatest value of $P = @{a}x + @{b}y$ on the shaded region, edges included?
        figures:
          - alt: The region has corners at (0, 0), (0, 6), (4, 4) and (6, 0).
            plot: |
              x 0..7 "x" step=1
              y 0..7 "y" step=1
              polygon 0,0 0,6 4,4 6,0 fill
        number:
          answer: max(6 * a, 6 * b, 4 * a + 4 * b)
          slips:
            - value: 6 * a + 6 * b
              why: That takes the largest $x$ and the largest $y$ together, but $(6, 6)$ is outside the region.
        verify: answer == max(map(0:6, f(x) = a * x + b * min(6 - x / 2, 12 - 2 * x)))
        steps:
          - title: List the points worth testing
            text: |
              A linear objective peaks at a corner. The origin gives 0, which leaves $(0, 6)$, $(4, 4)$ and $(6, 0)$.
          - title: Evaluate the objective at each
            text: |
              In that order,
              $$\begin{aligned} @{b}(6) &= @{6 * b} \\ @{a}(4) + @{b}(4) &= @{4 * a + 4 * b} \\ @{a}(6) &= @{6 * a} \end{aligned}$$
          - title: Take the largest
            text: |
              It is @{max(6 * a, 6 * b, 4 * a + 4 * b)}. Along an edge, $P$ changes steadily between its corner values, so no other point can do better.
        takeaway: Test every corner, since the objective's coefficients decide which one wins.
      - id: solve-for-x
        title: One unknown from three equations
        skill: 5
        variants:
          - {X: 2, Y: -1, Z: 4}
          - {X: 5, Y: 3, Z: -2}
          - {X: -3, Y: 4, Z: 6}
        let:
          A: X + Y + Z
          B: 2 * X - Y + Z
          C: X + 3 * Y - Z
        prompt: |
          Find $x$.
          $$\begin{aligned} x + y + z &= @{A} \\ 2x - y + z &= @{B} \\ x + 3y - z &= @{C} \end{aligned}$$
        number:
          answer: (2 * B - A + C) / 4
          slips:
            - value: 2 * B - A + C
              why: That is $4x$, which still has to be divided by 4.
        verify: near(answer, lusolve([[1, 1, 1], [2, -1, 1], [1, 3, -1]], [X + Y + Z, 2 * X - Y + Z, X + 3 * Y - Z])[1, 1])
        steps:
          - title: Cancel the easiest variable from one pair
            text: |
              Every $z$ has a coefficient of size 1. Subtract the first equation from the second.
              $$x - 2y = @{B - A}$$
          - title: Cancel it from a different pair
            text: |
              Add the second and third equations.
              $$3x + 2y = @{B + C}$$
          - title: Solve the smaller system
            text: |
              Adding the two new equations cancels $y$.
              $$4x = @{4 * X}, \quad x = @{X}$$
        takeaway: Remove the same variable twice, so that the two new equations share their unknowns.
      - id: weighed-in-pairs
        title: Three parcels weighed in pairs
        skill: 5
        kind: chain
        variants:
          - {p: 17, q: 23, r: 20}
          - {p: 25, q: 19, r: 30}
          - {p: 14, q: 21, r: 15}
        let:
          T: (p + q + r) / 2
        prompt: |
          Parcels A and B together weigh @{p} lb, B and C weigh @{q} lb, and A and C weigh @{r} lb. What does A weigh?
        number:
          answer: T - q
          unit: lb
          slips:
            - value: 2 * T - q
              why: That takes the sum of the readings as the total weight, but it counts every parcel twice.
        verify: (p - answer) + (r - answer) == q
        steps:
          - title: Write an equation for each reading
            text: |
              They are $a + b = @{p}$, $b + c = @{q}$ and $a + c = @{r}$.
          - title: Add all three
            text: |
              Each parcel appears twice, so halve the sum.
              $$a + b + c = \frac{@{2 * T}}{2} = @{T}$$
          - title: Remove the other two parcels
            text: |
              Subtracting the equation without $a$ leaves $a = @{T} - @{q} = @{T - q}$.
        takeaway: When a system is symmetric, adding all its equations is a shortcut.
      - id: tables-and-shelves
        title: The most profitable mix
        skill: 6
        kind: chain
        variants:
          - {H: 20, W: 16, a: 40, b: 30}
          - {H: 22, W: 26, a: 50, b: 60}
          - {H: 28, W: 20, a: 35, b: 25}
        let:
          X: (2 * H - W) / 3
          Y: (2 * W - H) / 3
        prompt: |
          A stool takes 2 hours and 1 board to make, and earns \$@{a}. A shelf takes 1 hour and 2 boards, and earns \$@{b}. With @{H} hours and @{W} boards, what is the most that can be earned?
        number:
          answer: a * X + b * Y
          unit: $
          slips:
            - value: max(a * H / 2, b * W / 2)
              why: That makes only one product, and leaves one resource partly unused.
        verify: answer == max(map(0:(H / 2), f(x) = a * x + b * floor(min(H - 2 * x, (W - x) / 2))))
        steps:
          - title: Turn each resource into an inequality
            text: |
              For $x$ stools and $y$ shelves, time gives $2x + y \le @{H}$ and wood gives $x + 2y \le @{W}$.
          - title: Find the corner where both run out
            text: |
              Double the time equation and subtract the wood equation: $3x = @{3 * X}$. So $x = @{X}$ and $y = @{Y}$.
          - title: Find the corners on the axes
            text: |
              Stools alone are limited by time, to @{H / 2}. Shelves alone are limited by wood, to @{W / 2}.
          - title: Compare the earnings
            text: |
              The mixed plan wins.
              $$\begin{aligned} @{a}(@{H / 2}) &= @{a * H / 2} \\ @{b}(@{W / 2}) &= @{b * W / 2} \\ @{a}(@{X}) + @{b}(@{Y}) &= @{a * X + b * Y} \end{aligned}$$
        takeaway: Check the corner where two limits meet as well as those on the axes.
