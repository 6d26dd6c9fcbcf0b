skills:
  - Tell whether a table or graph shows a function
  - Read function notation and evaluate a function
  - Find the domain and range of a graph
  - Connect the shape of a graph with a story
  - Use first differences to tell linear tables from nonlinear ones
  - Write a rule for a pattern that grows steadily
lessons:
  - id: inputs-and-outputs
    title: Inputs and Outputs
    cards:
      - title: One output for each input
        text: |
          A **function** gives each input $x$ exactly one output $y$. Two inputs may share an output, just as two people may share a birthday. But one input may not have two different outputs.

          On a graph, points with the same input lie on one vertical line. That gives the **vertical line test**: if any vertical line meets the graph more than once, $y$ is not a function of $x$. This circle fails, since the input 3 has outputs 4 and $-4$.
        figures:
          - alt: A vertical line meets a circle at the two points (3, 4) and (3, −4).
            plot: |
              x -6..6 "x" step=2
              y -6..6 "y" step=2
              param 5cos(t), 5sin(t)
              vline 3
              point 3,4
              point 3,-4
      - title: Function notation
        text: |
          The symbol $f(x)$, read "f of x", is the output of the function $f$ for the input $x$. It is not a multiplication.

          To evaluate a function, replace **every** $x$ in its rule with the input, in parentheses. Then do powers, then products, then sums. If $f(x) = x^2 - 4x$, then
          $$\begin{aligned} f(-1) &= (-1)^2 - 4(-1) \\ &= 1 + 4 = 5 \end{aligned}$$
          So the point $(-1, 5)$ is on the graph of $f$.
      - title: Which one is given?
        text: |
          Let $g(x) = 2x + 1$. Finding $g(7)$ means that the **input** is 7, so substitute: $2(7) + 1 = 15$. Solving $g(x) = 7$ means that the **output** is 7, so solve $2x + 1 = 7$ to get $x = 3$.

          On a graph, start from the horizontal axis when you know the input, and from the vertical axis when you know the output.
    problems:
      - id: add-a-row
        title: Adding a row to a table
        skill: 1
        variants:
          - {a: 1, b: 3, c: 6, p: 4, q: 9, r: 2}
          - {a: 2, b: 5, c: 7, p: 10, q: 3, r: 6}
          - {a: 3, b: 4, c: 8, p: 12, q: 7, r: 1}
        prompt: |
          In this table, $y$ is a function of $x$.

          | $x$ | $y$ |
          |---|---|
          | @{a} | @{p} |
          | @{b} | @{q} |
          | @{c} | @{r} |

          Which pair $(x, y)$, added as a new row, would stop it from being a function?
        choice:
          show: '$(@{it[1]}, @{it[2]})$'
          right: {value: '[b, r]'}
          wrong:
            - value: '[c + 1, q]'
              why: That repeats the output @{q}, which is allowed. The new input @{c + 1} has just one output.
            - value: '[p, a]'
              why: That reverses a row, but @{p} has not been used as an input before, so nothing clashes.
            - value: '[0, 0]'
              why: Zero is an input like any other, and an output may equal its input.
        verify: X = [a, b, c]; Y = [p, q, r]; countOf(clash(k) = X[k] == answer[1] and Y[k] != answer[2], 1, 3) > 0
        steps:
          - title: Say what would break the rule
            text: |
              A table fails to be a function only when one input has two different outputs. So the new pair must reuse @{a}, @{b} or @{c} as its $x$.
          - title: Look at the input of each pair
            text: |
              The inputs 0, @{p} and @{c + 1} are new. Only $(@{b}, @{r})$ begins with an input that the table already has.
          - title: Compare the two outputs
            text: |
              The table sends @{b} to @{q}, and the new row would send it to @{r} as well. A function cannot do both.
        takeaway: A function may repeat an output, but it may not give one input two different outputs.
      - id: negative-input
        title: Evaluating at a negative number
        skill: 2
        variants:
          - {a: 2, b: 5, c: 1, t: -3}
          - {a: 3, b: 4, c: -7, t: -2}
          - {a: 2, b: 3, c: 6, t: -4}
        prompt: |
          Find $f(@{t})$ for this function.
          $$f(x) = @{poly([a, -b, c])}$$
        number:
          answer: a * t^2 - b * t + c
          slips:
            - value: -a * t^2 - b * t + c
              why: That takes the square of $@{t}$ as negative. A negative times itself is positive, so it is @{t^2}.
            - value: a * t^2 + b * t + c
              why: That makes the middle term $@{b * t}$. It is $-@{b}$ times $@{t}$, which is positive.
            - value: (a * t)^2 - b * t + c
              why: That multiplies by @{a} before squaring. The exponent applies only to $x$.
        verify: near(answer, (a * t - b) * t + c)
        steps:
          - title: Put the input in place of every x
            text: |
              Parentheses keep the minus sign attached to the number.
              $$@{a}(@{t})^2 - @{b}(@{t}) @{signed(c)}$$
          - title: Work out each term
            text: |
              Square before you multiply. In both terms, two negatives make a positive.
              $$@{a}(@{t})^2 = @{a}(@{t^2}) = @{a * t^2}$$
              $$-@{b}(@{t}) = @{-b * t}$$
          - title: Add the terms
            text: |
              The constant has no $x$, so it is the same for any input.
              $$f(@{t}) = @{a * t^2} + @{-b * t} @{signed(c)} = @{a * t^2 - b * t + c}$$
        takeaway: Put a negative input in parentheses so that powers and minus signs act on all of it.
      - id: which-graph-is-a-function
        title: Testing four graphs
        skill: 1
        prompt: |
          Four separate graphs are drawn on these axes. Which one shows $y$ as a function of $x$?
        figures:
          - alt: P is a U shape lying on its side, opening to the right. Q is a vertical segment. R is a zigzag shaped like a W. S is a zigzag shaped like a Z.
            plot: |
              x -7..7 "x" bare
              y -7..7 "y" bare
              param -5.5 + t^2, 3.5 + t on=-2..2 blue
              line 4,1.5 4,5.5 orange
              line -6,-2 -4.8,-5.5 -3.7,-3.2 -2.6,-5.5 -1.4,-2 green
              line 2,-2 5.5,-2 2,-5.5 5.5,-5.5 purple
              text -3,3.5 "P"
              text 5,3.5 "Q"
              text -3.7,-1.8 "R"
              text 5.5,-3.8 "S"
        choice:
          pick: '"r"'
          shuffle: false
          options:
            - id: p
              text: Graph P
              why: Horizontal lines meet P only once, but the test uses vertical lines. One of those can meet both its upper and lower arms.
            - id: q
              text: Graph Q
              why: Being straight is not enough. All the points of Q have the same input, with many different outputs.
            - id: r
              text: Graph R
              why: R keeps moving to the right, so each input has one output.
            - id: s
              text: Graph S
              why: S doubles back to the left, so a vertical line through its middle meets it three times.
        steps:
          - title: Slide a vertical line across each graph
            text: |
              A vertical line holds all the points with one value of $x$. Two crossings would mean two outputs for that input.
          - title: Rule out the graphs that it meets more than once
            text: |
              It can meet both arms of P, lie along the whole of Q, and cross all three strokes of S.
          - title: Confirm the one that is left
            text: |
              Graph R goes down and up but always moves to the right, so no point is directly above another. It repeats some heights, which a function may do.
        takeaway: A function's graph may rise and fall as it likes, but no point can sit directly above another.
      - id: notation-on-a-graph
        title: Function notation on a graph
        skill: 2
        prompt: |
          This is the whole graph of $y = f(x)$. Match each description to its number.
        figures:
          - alt: Straight pieces join the points (−2, 6), (0, 5), (1, 2), (2, 1), (4, 0) and (6, −2).
            plot: |
              x -3..7 "x" step=1
              y -3..7 "y" step=1
              line -2,6 0,5 1,2 2,1 4,0 6,-2 blue
              scatter -2,6 0,5 1,2 2,1 4,0 6,-2 blue
        match:
          - left: $f(0)$
            right: $5$
            why: The input is 0, and the graph crosses the vertical axis at $(0, 5)$.
          - left: The $x$ with $f(x) = 0$
            right: $4$
            why: The output is 0, and the graph crosses the horizontal axis at $(4, 0)$.
          - left: $f(2 + 4)$
            right: $-2$
            why: The addition is inside, so the input is 6, and the graph has the point $(6, -2)$.
          - left: $f(2) + f(4)$
            right: $1$
            why: The heights at 2 and at 4 are 1 and 0, and these outputs are added.
        steps:
          - title: Decide whether each number is an input or an output
            text: |
              A number inside the parentheses is an input, found along the horizontal axis. A number that $f(x)$ equals is an output, or height.
          - title: Read the two that involve zero
            text: |
              At input 0 the height is 5, so $f(0) = 5$. The height is 0 at input 4, so $f(x) = 0$ when $x = 4$.
          - title: See where each addition happens
            text: |
              In $f(2 + 4)$, add the inputs and read one height: $f(6) = -2$. In the other, read two heights and add them.
              $$f(2) + f(4) = 1 + 0 = 1$$
        takeaway: Whatever is inside the parentheses is the input, and the whole symbol stands for the output.
      - id: make-it-a-function
        title: A table with an unknown in it
        skill: 1
        kind: chain
        variants:
          - {u: 2, v: 5, a: 5, b: 7, c: 2, d: 11, w: 13}
          - {u: 4, v: 7, a: 7, b: 3, c: 3, d: 13, w: 46}
          - {u: 3, v: 8, a: 6, b: 5, c: 4, d: 9, w: 25}
        let:
          K: (b + d) / (a - c)
        prompt: |
          For what value of $k$ does this table show $y$ as a function of $x$?

          | $x$ | $y$ |
          |---|---|
          | $@{u}$ | $@{a}k - @{b}$ |
          | $@{v}$ | $@{w}$ |
          | $@{u}$ | $@{c}k + @{d}$ |
        number:
          answer: K
          slips:
            - value: (w + b) / a
              why: That makes the output for @{u} match the output for @{v}. Different inputs do not need to agree.
            - value: a * K - b
              why: That is the output that the two rows share. The question asks for the $k$ that produces it.
            - value: (d - b) / (a - c)
              why: That subtracts @{b} from @{d}. The @{b} is already subtracted, so removing it means adding.
        verify: near(a * answer - b, c * answer + d)
        steps:
          - title: Look for an input that appears twice
            text: |
              The input @{u} has two rows. A function gives it only one output, so those rows must hold the same number.
              $$@{a}k - @{b} = @{c}k + @{d}$$
          - title: Solve that equation
            text: |
              Subtract $@{c}k$ and add @{b} on both sides, then divide.
              $$\begin{aligned} @{a - c}k &= @{b + d} \\ k &= @{K} \end{aligned}$$
          - title: Fill in the table to check
            text: |
              Both rows now list the same pair, $(@{u}, @{a * K - b})$, so there is no clash.
              $$\begin{aligned} @{a}(@{K}) - @{b} &= @{a * K - b} \\ @{c}(@{K}) + @{d} &= @{c * K + d} \end{aligned}$$
        takeaway: An input can be listed twice in a function's table only if it has the same output both times.
      - id: finish-the-rule
        title: From one output to another
        skill: 2
        kind: chain
        variants:
          - {p: 2, v: 17, c: 3, t: -3}
          - {p: 3, v: 2, c: 5, t: -2}
          - {p: 4, v: 30, c: 2, t: -5}
        let:
          K: (v - p^2 - c) / p
        prompt: |
          In this rule, $k$ is a fixed number.
          $$g(x) = x^2 + kx + @{c}$$
          Given that $g(@{p}) = @{v}$, what is $g(@{t})$?
        number:
          answer: t^2 + K * t + c
          slips:
            - value: K
              why: That is $k$. It completes the rule, which still has to be evaluated at $@{t}$.
            - value: -t^2 + K * t + c
              why: That has the right $k$ but takes $(@{t})^2$ as negative.
            - value: t^2 + K * p * t + c
              why: That uses $@{K * p}$ for $k$, but $@{K * p}$ is the value of $@{p}k$.
        verify: near((answer - t^2 - c) * p, (v - p^2 - c) * t)
        steps:
          - title: Turn the known output into an equation
            text: |
              The statement $g(@{p}) = @{v}$ says that putting @{p} in place of $x$ gives @{v}.
              $$@{p}^2 + @{p}k + @{c} = @{v}$$
          - title: Find the missing number
            text: |
              The plain numbers on the left total @{p^2 + c}. Subtract that, then divide by @{p}.
              $$\begin{aligned} @{p}k &= @{K * p} \\ k &= @{K} \end{aligned}$$
              So $g(x) = @{poly([1, K, c])}$.
          - title: Use the finished rule on the new input
            text: |
              The input changes, but $k$ does not.
              $$\begin{aligned} g(@{t}) &= (@{t})^2 @{signed(K)}(@{t}) + @{c} \\ &= @{t^2} @{signed(K * t)} + @{c} \\ &= @{t^2 + K * t + c} \end{aligned}$$
        takeaway: One known input and output give an equation for a missing number in the rule.
  - id: reading-graphs
    title: What a Graph Says
    cards:
      - title: Domain across, range up
        text: |
          The **domain** is the set of all inputs: scan the graph from left to right. The **range** is the set of all outputs: scan from its lowest point to its highest, which need not be at the ends. A closed dot is part of the graph, and an open dot is not.

          Here the domain is $1 \le x < 6$ and the range is $1 \le y \le 4$. If a graph is only separate dots, list the values in braces, as in $\{1, 2, 3\}$.
        figures:
          - alt: A graph falls from a closed dot at (1, 4) to (4, 1), then rises to an open dot at (6, 3).
            plot: |
              x 0..7 "x" step=1
              y 0..5 "y" step=1
              axes height=120
              line 1,4 4,1 6,3 blue
              point 1,4 blue
              point 6,3 open blue
      - title: Read a story from left to right
        text: |
          First see what the vertical axis measures. A rising graph means that this amount is growing, a falling graph that it is shrinking, and a flat graph that it is not changing. The **steeper** the graph, the faster the change.

          This phone's battery drains slowly, holds its charge while switched off, and then charges quickly. A flat part does not mean zero: the battery stays at 40%.
        figures:
          - alt: Charge falls from 80% to 40% in 5 hours, stays level for 2 hours, then rises to 100% in 1 hour.
            plot: |
              x 0..8 "Time (h)" step=1
              y 0..100 "Charge (%)" step=20
              axes height=120
              line 0,80 5,40 7,40 8,100
      - title: A bend shows a changing rate
        text: |
          A straight graph changes by the same amount every minute. A graph that gets steeper shows a change that is speeding up, and one that levels off shows a change that is slowing down.

          Hot tea cools quickly at first and then more and more slowly, so its graph drops steeply and then flattens. To choose a shape, compare an early minute with a late one.
        figures:
          - alt: The temperature of tea falls steeply at first and then levels off.
            plot: |
              x 0..10 "Time" bare
              y 0..10 "Temperature" bare
              axes height=110 nogrid
              fn 2 + 7*exp(-0.4*x)
    problems:
      - id: domain-with-open-end
        title: The domain of a graph
        skill: 3
        variants:
          - {a: -4, b: 3, p: -1, q: 2}
          - {a: -2, b: 4, p: -3, q: 1}
          - {a: -3, b: 1, p: -2, q: 4}
        prompt: |
          What is the domain of the function in this graph?
        figures:
          - alt: A segment runs from an open dot at (@{a}, @{p}) to a closed dot at (@{b}, @{q}).
            plot: |
              x -5..5 "x" step=1
              y -5..5 "y" step=1
              line @{a},@{p} @{b},@{q} blue
              point @{a},@{p} open blue
              point @{b},@{q} blue
        choice:
          right: $@{a} < x \le @{b}$
          wrong:
            - text: $@{p} < x \le @{q}$
              why: Those are the heights of the two ends, which give the range. The domain is read along the horizontal axis.
            - text: $@{a} \le x < @{b}$
              why: That reads the dots backward. The open dot is left out and the closed dot is included.
            - text: $@{a} \le x \le @{b}$
              why: That includes $@{a}$, but the open dot means that the function has no output there.
        steps:
          - title: Find how far the graph reaches left and right
            text: |
              The domain is made of inputs, so only horizontal position matters. The ends are at $x = @{a}$ and $x = @{b}$.
          - title: Decide whether each end counts
            text: |
              The open dot leaves out $@{a}$, so $x > @{a}$. The closed dot includes @{b}, so $x \le @{b}$.
          - title: Include everything in between
            text: |
              The segment has no gaps, so every number between the ends is an input.
              $$@{a} < x \le @{b}$$
        takeaway: The domain is the shadow that a graph casts on the horizontal axis.
      - id: four-speed-graphs
        title: Four rides, four graphs
        skill: 4
        prompt: |
          Each line shows the **speed** of one cyclist over the same ten seconds. Match each line to its story.
        figures:
          - alt: Speed against time. P is level, high above the time axis. Q rises from zero. R falls to zero. S rises from zero to a peak and falls back to zero.
            plot: |
              x 0..10 "Time" bare
              y 0..10 "Speed" bare
              axes nogrid
              line 0,8.5 10,8.5 "P" at=5 above
              line 0,0 10,7 "Q" at=8.5 below
              line 0,7 10,0 "R" at=1.5 above
              curve 0,0 5,1.6 10,0 "S" at=5 below
        match:
          - left: Line P
            right: Rides at a steady pace
            why: The speed is above zero and never changes.
          - left: Line Q
            right: Sets off and keeps gaining speed
            why: The speed starts at zero and grows the whole time.
          - left: Line R
            right: Brakes steadily to a stop
            why: The speed starts high and shrinks to zero.
          - left: Line S
            right: Creeps forward, then stops again
            why: The speed is zero at both ends and small in between.
        steps:
          - title: Say what height means on this graph
            text: |
              Height is speed, not position or the shape of the road. A cyclist is stopped only where a line touches the time axis.
          - title: Sort the lines by how they start
            text: |
              Q and S start at zero, so those cyclists begin at rest. P and R are already moving.
          - title: Sort them by how they end
            text: |
              R and S end at zero, so R brakes to a stop and S moves a little and stops again. Q ends faster than it began, while P never changes pace.
        takeaway: On a speed graph, a flat line above the axis means steady motion, not standing still.
      - id: range-with-a-peak
        title: The range of a graph that turns
        skill: 3
        variants:
          - {a: -4, p: 1, h: -1, k: 4, b: 3, q: -2}
          - {a: -3, p: -1, h: 1, k: 3, b: 4, q: -4}
          - {a: -4, p: -2, h: -2, k: 2, b: 4, q: -3}
        prompt: |
          The whole graph of a function is shown. What is its range?
        figures:
          - alt: A graph rises from a closed dot at (@{a}, @{p}) to a corner at (@{h}, @{k}), then falls to a closed dot at (@{b}, @{q}).
            plot: |
              x -5..5 "x" step=1
              y -5..5 "y" step=1
              line @{a},@{p} @{h},@{k} @{b},@{q} blue
              point @{a},@{p} blue
              point @{b},@{q} blue
        choice:
          show: '$@{it[1]} \le y \le @{it[2]}$'
          right: {value: '[q, k]'}
          wrong:
            - value: '[q, p]'
              why: That uses only the heights of the two ends. Between them the graph climbs to @{k}.
            - value: '[a, b]'
              why: Those are the leftmost and rightmost inputs, which give the domain.
            - value: '[p, k]'
              why: That covers only the rising part. The falling part drops below the starting height, to $@{q}$.
        verify: f(x) = min(p + (k - p) * (x - a) / (h - a), k + (q - k) * (x - h) / (b - h)); near(answer[1], f(argmin(f, a, b)), 0.001) and near(answer[2], f(argmax(f, a, b)), 0.001)
        steps:
          - title: Find the lowest point
            text: |
              The range is made of heights. The lowest point is the right end, $(@{b}, @{q})$, and its closed dot includes the output $@{q}$.
          - title: Find the highest point
            text: |
              The top is not at either end. It is the corner $(@{h}, @{k})$, where the output is @{k}.
          - title: Check that no height is skipped
            text: |
              The falling piece passes through every height from the corner to the right end.
              $$@{q} \le y \le @{k}$$
        takeaway: A range runs from the lowest point to the highest, so look at turning points as well as ends.
      - id: rain-barrel
        title: A day in a rain barrel
        skill: 4
        prompt: |
          The graph shows the depth of water in a straight-sided rain barrel. Put the events in the order in which they happened.
        figures:
          - alt: Depth rises from 10 to 14 inches in 4 hours, falls to 4 inches in 1 hour, stays level for 2 hours, rises to 24 inches in 1 hour, then falls to 20 inches in 4 hours.
            plot: |
              x 0..12 "Time (h)" step=2
              y 0..28 "Depth (in)" step=4
              line 0,10 4,14 5,4 7,4 8,24 12,20
        order:
          - text: A light drizzle falls
            why: The graph opens with a gentle rise, so water is coming in slowly.
          - text: A gardener draws off a lot of water
            why: The gentle rise ends in a steep drop of 10 inches in one hour.
          - text: No water enters or leaves
            why: After the steep drop, the depth holds at 4 inches.
          - text: A downpour hits
            why: The level stretch ends in the steepest rise on the graph.
          - text: Water seeps out of a small crack
            why: After the peak, the depth falls by only an inch each hour.
        steps:
          - title: Read the direction of each piece
            text: |
              From left to right the depth rises, falls, holds, rises and falls. The level piece in the middle is when no water moves.
          - title: Tell the two rises apart
            text: |
              The early one gains 4 inches in 4 hours, which suits a drizzle. The later one gains 20 inches in a single hour, so it is the downpour.
          - title: Tell the two falls apart
            text: |
              The early one loses 10 inches in an hour, as when water is drawn off. The later one loses 4 inches in 4 hours, which is the slow leak.
        takeaway: Direction tells you what kind of change happened, and steepness tells you how fast.
      - id: range-of-dots
        title: The range of a ticket order
        skill: 3
        kind: chain
        variants:
          - {f: 5, p: 10}
          - {f: 10, p: 5}
        prompt: |
          The graph shows the total cost of an order of 1 to 4 tickets. The seller now adds a \$2 service charge to every order. What is the range of the **new** cost function, in dollars?
        figures:
          - alt: Four separate dots lie at (1, @{f + p}), (2, @{f + 2 * p}), (3, @{f + 3 * p}) and (4, @{f + 4 * p}).
            plot: |
              x 0..5 "Tickets" step=1
              y 0..@{f + 4 * p + 5} "Cost (dollars)" step=5
              axes height=200
              scatter 1,@{f + p} 2,@{f + 2 * p} 3,@{f + 3 * p} 4,@{f + 4 * p}
        choice:
          right: $\{@{f + p + 2}, @{f + 2 * p + 2}, @{f + 3 * p + 2}, @{f + 4 * p + 2}\}$
          wrong:
            - text: Every number from @{f + p + 2} to @{f + 4 * p + 2}
              why: That joins the dots. Nobody can order part of a ticket, so the costs in between never occur.
            - text: $\{@{f + p + 2}, @{f + 2 * p + 4}, @{f + 3 * p + 6}, @{f + 4 * p + 8}\}$
              why: That adds \$2 for each ticket. The charge is made once for the whole order.
            - text: $\{3, 4, 5, 6\}$
              why: That adds 2 to the numbers of tickets, which are the inputs. The range is made of costs.
        steps:
          - title: Read the outputs before the change
            text: |
              The range is the set of heights. The four dots are at @{f + p}, @{f + 2 * p}, @{f + 3 * p} and @{f + 4 * p} dollars.
          - title: Apply the charge to each order
            text: |
              Every order costs \$2 more, whatever its size, so each dot moves up by 2. The heights become @{f + p + 2}, @{f + 2 * p + 2}, @{f + 3 * p + 2} and @{f + 4 * p + 2}.
          - title: Decide whether the values in between belong
            text: |
              Tickets come whole, so the graph is still four separate dots and the range is a list.
              $$\{@{f + p + 2}, @{f + 2 * p + 2}, @{f + 3 * p + 2}, @{f + 4 * p + 2}\}$$
        takeaway: A graph of separate dots has a list of values for its range, not a whole interval.
      - id: filling-a-flask
        title: Filling a flask
        skill: 4
        kind: chain
        prompt: |
          Water runs into this empty flask at a steady rate until it is full. Which describes the graph of the water's **height** against time?
        figures:
          - alt: A flask is wide at the bottom, narrows steadily like a cone, and ends in a thin neck with straight sides.
            diagram: |
              height 140
              line -0.8,7 -0.8,4.5 -3,0 3,0 0.8,4.5 0.8,7 blue thick
        choice:
          right: A curve that steepens, then a steep line
          wrong:
            - text: A curve that flattens, then a gentle line
              why: That has the level slowing as the flask narrows. A narrower layer needs less water, so it fills sooner.
            - text: A curve that steepens, then a level line
              why: The neck's width is constant, but the water's height is not. A level graph would mean that the water had stopped rising.
            - text: One straight line from start to finish
              why: The volume grows steadily, but the height does so only where the width stays the same.
        steps:
          - title: Link the width to how fast the level rises
            text: |
              Each second brings the same amount of water. It spreads into a thin layer where the flask is wide, and makes a thick layer where the flask is narrow.
          - title: Follow the water up the sloping part
            text: |
              The flask keeps narrowing, so each second adds more height than the one before. The graph bends upward.
          - title: Follow it up the neck
            text: |
              The width no longer changes, so the rise is steady and the graph is straight. The neck is the narrowest part, so this line is steep.
            figures:
              - alt: Height rises slowly, curves upward, and ends in a steep straight piece.
                plot: |
                  x 0..10 "Time" bare
                  y 0..8 "Height" bare
                  axes height=130 nogrid
                  param (27 - (3 - 2.2*t/4.5)^3)/3.1, t on=0..4.5 blue
                  line 8.545,4.5 9.3,7 blue
                  hline 4.5 "Neck begins"
        takeaway: To find a graph's shape, ask whether each second brings more change than the last, less, or the same.
  - id: tables-and-patterns
    title: Tables and Patterns
    cards:
      - title: Equal steps, equal changes
        text: |
          A function is **linear** when it changes at a constant rate, so that its graph is a straight line. To test a table whose inputs go up in equal steps, subtract each output from the next. These are the **first differences**.

          The outputs 2, 9, 16, 23 have differences 7, 7, 7, so they are linear. The outputs 1, 4, 9, 16 have differences 3, 5, 7. Those follow a pattern, but they are not equal, so that function is nonlinear.
      - title: When the inputs skip
        text: |
          If the inputs are unevenly spaced, divide each change in $y$ by the change in $x$. A linear function gives the same **rate** every time.

          | $x$ | $y$ |
          |---|---|
          | 1 | 4 |
          | 3 | 16 |
          | 8 | 46 |

          The outputs rise by 12 and then 30, over steps of 2 and 5. Since $12 \div 2 = 6$ and $30 \div 5 = 6$, this table is linear.
      - title: A rule for steady growth
        text: |
          A pattern has 9, 13, 17, 21 tiles in stages 1, 2, 3, 4. Each stage adds 4, so the rule contains $4n$.

          To find the rest, step **back** from stage 1 to an imaginary stage 0, which would have $9 - 4 = 5$ tiles.
          $$f(n) = 4n + 5$$
          Test it on a stage that you know: $4(3) + 5 = 17$. Now you can jump to any stage, or solve an equation to find which stage has a given size.
    problems:
      - id: which-list-is-linear
        title: Spotting a linear function
        skill: 5
        variants:
          - {s: 20, d: -3, g: 3, q: 4}
          - {s: -7, d: 5, g: 2, q: 1}
          - {s: 9, d: -6, g: 5, q: 6}
        prompt: |
          Each list gives the outputs of a function for the inputs 1, 2, 3 and 4. Which function could be linear?
        choice:
          show: '$@{it[1]},\ @{it[2]},\ @{it[3]},\ @{it[4]}$'
          right: {value: '[s, s + d, s + 2 * d, s + 3 * d]'}
          wrong:
            - value: '[g, 2 * g, 4 * g, 8 * g]'
              why: These outputs are multiplied by the same number each time. A linear function adds the same number each time.
            - value: '[q, q + 2, q + 6, q + 12]'
              why: The differences 2, 4, 6 grow steadily, but for a linear function they must be equal.
            - value: '[q + 8, q + 4, q, q + 4]'
              why: Each change has size 4, but two go down and one goes up. The signs must match too.
        verify: 2 * answer[2] == answer[1] + answer[3] and 2 * answer[3] == answer[2] + answer[4]
        steps:
          - title: Check how the inputs are spaced
            text: |
              They go up by 1 each time, so a linear function's outputs must change by one fixed amount.
          - title: Take each output from the next
            text: |
              Keep the signs, since a fall is a negative change.

              | Outputs | Differences |
              |---|---|
              | $@{g}, @{2 * g}, @{4 * g}, @{8 * g}$ | $@{g}, @{2 * g}, @{4 * g}$ |
              | $@{q}, @{q + 2}, @{q + 6}, @{q + 12}$ | $2, 4, 6$ |
              | $@{q + 8}, @{q + 4}, @{q}, @{q + 4}$ | $-4, -4, 4$ |
              | $@{s}, @{s + d}, @{s + 2 * d}, @{s + 3 * d}$ | $@{d}, @{d}, @{d}$ |
          - title: Look for three equal differences
            text: |
              Only the list that starts at $@{s}$ has them. Its points lie on a line that @{d > 0 ? "rises" : "falls"} by @{abs(d)} at each step.
        takeaway: A regular pattern is linear only if equal steps in the input add the same amount to the output.
      - id: toothpick-squares
        title: A row of toothpick squares
        skill: 6
        prompt: |
          Each side of a small square is one toothpick, and each stage adds one square to the row. Which rule gives the number of toothpicks in stage $n$?
        figures:
          - alt: Stage 1 is one square. Stage 2 is two squares that share a side. Stage 3 is three squares in a row, with neighbors sharing a side.
            diagram: |
              rect 0,0 1,1 orange thick
              rect 2,0 4,1 orange thick
              line 3,0 3,1 orange thick
              rect 5,0 8,1 orange thick
              line 6,0 6,1 orange thick
              line 7,0 7,1 orange thick
              text 0.5,-0.5 "Stage 1"
              text 3,-0.5 "Stage 2"
              text 6.5,-0.5 "Stage 3"
        choice:
          right: $f(n) = 3n + 1$
          wrong:
            - text: $f(n) = 4n$
              why: That gives every square four toothpicks of its own, so each shared side is counted twice.
            - text: $f(n) = 3n + 4$
              why: That starts from stage 1's four toothpicks and then adds 3 for stage 1 as well. It gives 7 for a single square.
            - text: $f(n) = n + 3$
              why: That adds 3 to the stage number. Adding 3 at every stage means multiplying the stage number by 3.
        steps:
          - title: Count the first few stages
            text: |
              They use 4, 7 and 10 toothpicks. A new square borrows one side from its neighbor, so each stage adds 3 and the rule contains $3n$.
          - title: Step back to stage zero
            text: |
              One stage before the start there would be $4 - 3 = 1$ toothpick. It is the left edge, on which all the squares are built.
              $$f(n) = 3n + 1$$
          - title: Test a later stage
            text: |
              Several rules give 4 for stage 1, so try stage 3. The rule gives $3(3) + 1 = 10$, which matches the picture.
        takeaway: The amount added at each stage multiplies $n$, and the constant is the size of stage zero.
      - id: uneven-inputs
        title: A table with uneven inputs
        skill: 5
        variants:
          - {p: 5, d: 12}
          - {p: 3, d: 8}
        prompt: |
          Is this function linear, and why?

          | $x$ | $y$ |
          |---|---|
          | 1 | @{p} |
          | 2 | @{p + d} |
          | 4 | @{p + 2 * d} |
          | 8 | @{p + 3 * d} |
        choice:
          right: No, since the rise per unit of $x$ varies
          wrong:
            - text: Yes, since $y$ goes up by @{d} in every row
              why: Equal rises show a line only over equal steps in $x$. Here the steps are 1, 2 and 4.
            - text: No, since linear tables need even steps in $x$
              why: Any inputs can be picked from a line. With steps of 1, 2 and 4, rises of @{d}, @{2 * d} and @{4 * d} would be linear.
            - text: Yes, since each $x$ has exactly one $y$
              why: That makes it a function, but says nothing about whether its graph is straight.
        steps:
          - title: Find the changes in both columns
            text: |
              The output rises by @{d} each time, but the input rises by 1, then 2, then 4. The rises cannot be compared as they stand.
          - title: Work out the rise for one unit of x
            text: |
              Divide each change in $y$ by its change in $x$.
              $$\frac{@{d}}{1} = @{d}, \quad \frac{@{d}}{2} = @{d / 2}, \quad \frac{@{d}}{4} = @{d / 4}$$
          - title: Compare the rates
            text: |
              A line has one rate throughout. These rates shrink, so the graph flattens as it goes and the function is not linear.
        takeaway: Check the steps in the input before trusting equal differences in the output.
      - id: keep-it-linear
        title: The missing entry of a linear table
        skill: 5
        kind: chain
        variants:
          - {a: 2, b: 5, c: 12, p: 7, q: 19}
          - {a: 1, b: 3, c: 8, p: 40, q: 34}
          - {a: 3, b: 7, c: 13, p: 4, q: 14}
        let:
          m: (q - p) / (b - a)
        prompt: |
          This table comes from a linear function. What is $k$?

          | $x$ | $y$ |
          |---|---|
          | @{a} | @{p} |
          | @{b} | @{q} |
          | @{c} | $k$ |
        number:
          answer: q + m * (c - b)
          slips:
            - value: 2 * q - p
              why: That repeats the change of $@{q - p}$, but the input now moves by @{c - b}, not by @{b - a}.
            - value: q + (q - p) * (c - b)
              why: That uses $@{q - p}$ as the change for one unit of $x$. It is the change over @{b - a} units.
            - value: m * c
              why: That multiplies the input by the rate, as if the output were 0 at $x = 0$.
        verify: near(det([[a, p, 1], [b, q, 1], [c, answer, 1]]) + 1, 1)
        steps:
          - title: Get the rate from the two complete rows
            text: |
              Divide the change in $y$ by the change in $x$ to see what one unit does.
              $$\frac{@{q} - @{p}}{@{b} - @{a}} = @{m}$$
          - title: Scale it to the next step in x
            text: |
              A linear function keeps that rate. From @{b} to @{c} is @{c - b} units, so $y$ changes by
              $$@{c - b} \times @{par(m)} = @{m * (c - b)}$$
          - title: Apply the change to the last known output
            text: |
              That change starts from @{q}, the output at $x = @{b}$.
              $$k = @{q} @{signed(m * (c - b))} = @{q + m * (c - b)}$$
        takeaway: In a linear table, the change in the output is the rate times the change in the input.
      - id: stacked-cups
        title: A tall stack of cups
        skill: 6
        kind: chain
        variants:
          - {a: 3, p: 14, b: 8, q: 24, H: 60}
          - {a: 4, p: 15, b: 10, q: 24, H: 57}
          - {a: 2, p: 12, b: 6, q: 22, H: 52}
        let:
          d: (q - p) / (b - a)
          c: p - a * d
          N: (H - c) / d
        prompt: |
          Identical cups nest inside one another, so each extra cup adds the same height. A stack of @{a} cups is @{p} cm tall, and a stack of @{b} is @{q} cm tall. How many cups are in a stack @{H} cm tall?
        number:
          answer: N
          slips:
            - value: H / (q / b)
              why: That scales the stack of @{b} in proportion. The bottom cup adds far more height than the others, so doubling the cups does not double the height.
            - value: N - 1
              why: That counts the cups added on top of the bottom one, and leaves out the bottom cup itself.
            - value: H / d
              why: That makes the whole height out of @{d} cm rims, and forgets the @{c} cm body of the bottom cup.
        verify: near((H - q) * (b - a), (q - p) * (answer - b))
        steps:
          - title: Find what one extra cup adds
            text: |
              Going from @{a} cups to @{b} adds @{b - a} rims and @{q - p} cm.
              $$\frac{@{q} - @{p}}{@{b} - @{a}} = @{d}\ \text{cm}$$
          - title: Step back to write the rule
            text: |
              Taking @{a} rims off the short stack leaves $@{p} - @{a} \times @{d} = @{c}$ cm, the body of the bottom cup. So $n$ cups have height
              $$h(n) = @{d}n + @{c}$$
          - title: Solve for the number of cups
            text: |
              The height is the output, so set the rule equal to @{H}. Subtract @{c}, then divide by @{d}.
              $$\begin{aligned} @{d}n + @{c} &= @{H} \\ @{d}n &= @{H - c} \\ n &= @{N} \end{aligned}$$
        takeaway: Any two stages of a steady pattern give its rate, and stepping back to zero gives the rest of the rule.
