skills:
  - Combine blocks in series and in parallel
  - Close a feedback loop
  - Reduce nested and overlapping loops
  - Use Mason's gain formula
  - Find how a disturbance reaches the output
  - Work out how sensitive a loop is to a change in gain
lessons:
  - id: three-connections
    title: Series, Parallel and Feedback
    cards:
      - title: Multiply along, add across
        text: |
          A block multiplies its input by its transfer function. Blocks in **series** therefore multiply, provided that one does not load the other. Blocks in **parallel** share an input, and their outputs add with the signs shown at the summing junction. An unmarked input is added.

          Adding needs a common denominator, and it creates new zeros.
          $$\frac{1}{s + 1} + \frac{1}{s + 3} = \frac{2(s + 2)}{(s + 1)(s + 3)}$$
      - title: Closing a loop
        text: |
          With negative feedback, $Y = G(R - HY)$. Solving for $Y$ gives the **closed-loop** transfer function.
          $$T = \frac{Y}{R} = \frac{G}{1 + GH}$$
          That is the forward path over one plus the **loop gain** $GH$. Positive feedback gives $1 - GH$ instead, and **unity feedback** means $H = 1$.

          For $G = 6/(s + 1)$ and $H = 2$, multiply top and bottom by $s + 1$ to get $T = 6/(s + 13)$. Feedback has moved the pole. The **DC gain** is the value at $s = 0$.
        figures:
          - alt: R enters a summing junction that feeds G, whose output is Y. Y returns through H and is subtracted.
            diagram: |
              text -0.4,0 "R"
              line 0,0 1.2,0 arrow
              circle 1.5,0 0.3
              line 1.8,0 4,0 arrow
              rect 4,-0.5 6,0.5 "G"
              line 6,0 9.5,0 arrow
              text 9.9,0 "Y"
              line 8,0 8,-1.6 6,-1.6 arrow
              rect 4,-2.1 6,-1.1 "H"
              line 4,-1.6 1.5,-1.6 1.5,-0.3 arrow
              text 1,-0.7 "−"
    problems:
      - id: four-connections
        title: Two blocks joined four ways
        skill: 1
        variants:
          - {a: 5, k: 2}
          - {a: 7, k: 3}
        prompt: |
          Let $G = 1/(s + @{a})$ and $H = @{k}$. Match each connection to its transfer function. In the loops, $G$ is the forward path.
        match:
          - left: Series
            right: '$\dfrac{@{k}}{s + @{a}}$'
            why: The product $GH$ scales the gain and keeps the pole.
          - left: Parallel, added
            right: '$\dfrac{@{k}s + @{k * a + 1}}{s + @{a}}$'
            why: The sum $G + H$ keeps the pole and gains a zero.
          - left: Negative feedback
            right: '$\dfrac{1}{s + @{a + k}}$'
            why: Dividing by $1 + GH$ moves the pole to the left.
          - left: Positive feedback
            right: '$\dfrac{1}{s + @{a - k}}$'
            why: Dividing by $1 - GH$ moves the pole to the right.
        steps:
          - title: Combine the blocks without a loop
            text: |
              In series they multiply, giving $@{k}/(s + @{a})$. In parallel they add over a common denominator.
              $$\frac{1 + @{k}(s + @{a})}{s + @{a}} = \frac{@{k}s + @{k * a + 1}}{s + @{a}}$$
          - title: Close the loop with a minus sign
            text: |
              Multiply the top and bottom of $G/(1 + GH)$ by $s + @{a}$.
              $$\frac{1}{(s + @{a}) + @{k}} = \frac{1}{s + @{a + k}}$$
          - title: Reverse the sign of the feedback
            text: |
              The denominator is now $1 - GH$, so the @{k} is subtracted and the result is $1/(s + @{a - k})$.
        takeaway: Series and parallel connections make no new poles, while feedback moves them.
      - id: zero-of-opposed-paths
        title: The zero made by two paths
        skill: 1
        variants:
          - {A: 2, a: 1, B: 4, b: 5}
          - {A: 3, a: 2, B: 5, b: 6}
          - {A: 6, a: 3, B: 2, b: 5}
        prompt: |
          At what value of $s$ does $Y(s)/U(s)$ have its zero?
        figures:
          - alt: U feeds two blocks. The output of @{B}/(s + @{b}) is subtracted from that of @{A}/(s + @{a}) to give Y.
            diagram: |
              text -0.4,0 "U"
              line 0,0 1.3,0
              line 1.3,0 1.3,1.1 2.8,1.1 arrow
              line 1.3,0 1.3,-1.1 2.8,-1.1 arrow
              rect 2.8,0.55 6.2,1.65 "@{A}/(s + @{a})"
              rect 2.8,-1.65 6.2,-0.55 "@{B}/(s + @{b})"
              line 6.2,1.1 7.7,1.1 7.7,0.3 arrow
              line 6.2,-1.1 7.7,-1.1 7.7,-0.3 arrow
              circle 7.7,0 0.3
              text 8.2,0.7 "+"
              text 8.2,-0.7 "−"
              line 8,0 9.5,0 arrow
              text 9.9,0 "Y"
        number:
          answer: (B * a - A * b) / (A - B)
          slips:
            - value: -(A * b + B * a) / (A + B)
              why: That adds the two paths, but the lower one enters with a minus sign.
            - value: (A * b - B * a) / (A - B)
              why: That has the wrong sign. The root of $cs + d$ is $-d/c$.
        verify: near(A * (1 / (answer + a)), B * (1 / (answer + b)))
        steps:
          - title: Combine the paths with their signs
            text: |
              Both blocks see the same input, and the junction takes the difference.
              $$\frac{Y}{U} = \frac{@{A}}{s + @{a}} - \frac{@{B}}{s + @{b}}$$
          - title: Find the numerator over a common denominator
            text: |
              Each gain is multiplied by the other block's denominator.
              $$\begin{aligned} &@{A}(s + @{b}) - @{B}(s + @{a}) \\ &= @{poly([A - B, A * b - B * a], "s")} \end{aligned}$$
          - title: Find where the paths cancel
            text: |
              Setting that numerator to zero gives
              $$s = \frac{@{B * a - A * b}}{@{A - B}} = @{(B * a - A * b) / (A - B)}$$
        takeaway: Parallel paths create a zero where their outputs cancel, and it can lie in either half plane.
      - id: loop-with-slow-sensor
        title: A loop with a lagging sensor
        skill: 2
        variants:
          - {K: 3, a: 8}
          - {K: 2, a: 5}
          - {K: 4, a: 10}
        prompt: |
          What is the closed-loop transfer function $Y(s)/R(s)$?
        figures:
          - alt: A negative feedback loop from R to Y has @{K}/s in the forward path and @{a}/(s + @{a}) in the feedback path.
            diagram: |
              text -0.4,0 "R"
              line 0,0 1.2,0 arrow
              circle 1.5,0 0.3
              line 1.8,0 4,0 arrow
              rect 4,-0.5 6,0.5 "@{K}/s"
              line 6,0 9.5,0 arrow
              text 9.9,0 "Y"
              line 8,0 8,-1.6 6.8,-1.6 arrow
              rect 3.2,-2.1 6.8,-1.1 "@{a}/(s + @{a})"
              line 3.2,-1.6 1.5,-1.6 1.5,-0.3 arrow
              text 1,-0.7 "−"
        choice:
          show: '$\dfrac{@{poly(it[1:2], "s")}}{@{poly(it[3:5], "s")}}$'
          right: {value: '[K, K * a, 1, a, K * a]'}
          wrong:
            - value: '[0, K * a, 1, a, K * a]'
              why: That puts $GH$ on top, which gives the sensor's output rather than $Y$.
            - value: '[K, K * a, 1, a, -K * a]'
              why: A minus sign at the junction gives $1 + GH$ in the denominator, not $1 - GH$.
            - value: '[0, K, 0, 1, K]'
              why: That treats the sensor as 1, which is its gain only at $s = 0$.
        verify: 'Y = (answer[1:2] * [7, 1]) / (answer[3:5] * [49, 7, 1]); near(Y, K / 7 * (1 - a / (7 + a) * Y))'
        steps:
          - title: Separate the forward path from the loop gain
            text: |
              Only $G = @{K}/s$ lies between $R$ and $Y$. A trip around the loop passes through the sensor too.
              $$GH = \frac{@{K * a}}{s(s + @{a})}$$
          - title: Form one plus the loop gain
            text: |
              The feedback is subtracted, so the loop gain is added to 1.
              $$1 + GH = \frac{@{poly([1, a, K * a], "s")}}{s(s + @{a})}$$
          - title: Divide the forward path by it
            text: |
              The factor $s$ cancels, but $s + @{a}$ moves up to the numerator.
              $$T = \frac{@{K}s + @{K * a}}{@{poly([1, a, K * a], "s")}}$$
        takeaway: A pole of the feedback path becomes a zero of the closed loop.
      - id: gain-for-closed-pole
        title: A faster loop and its steady gain
        skill: 2
        kind: chain
        variants:
          - {b: 4, a: 2, h: 0.5, p: 10}
          - {b: 5, a: 3, h: 0.2, p: 12}
          - {b: 3, a: 2, h: 2, p: 20}
        let:
          K: (p - a) / (b * h)
        prompt: |
          An amplifier of gain $K$ drives the plant $@{b}/(s + @{a})$. A sensor of gain @{h} closes a negative feedback loop around both. $K$ is chosen to put the closed-loop pole at $s = -@{p}$.

          What is the DC gain from the reference to the plant's output?
        number:
          answer: K * b / p
          decimals: 2
          slips:
            - value: (p - a) / p
              why: That is the gain to the sensor's output, or the result for unity feedback.
            - value: 1 / h
              why: The gain approaches $1/H$ only as the loop gain becomes infinite.
            - value: K * b / a
              why: That is the DC gain of the forward path with the loop open.
        verify: 'g = root(f(k) = 1 + k * h * b / (a - p), 0, 100); near(answer, ode(q(t, y) = -a * y + b * g * (1 - h * y), 0, 0, 2), 0.001)'
        steps:
          - title: Close the loop with the gain left unknown
            text: |
              The forward path is $@{b}K/(s + @{a})$, and the loop gain is @{h} times that.
              $$T = \frac{@{b}K}{s + @{a} @{term(b * h, "K")}}$$
          - title: Place the pole
            text: |
              The denominator has to be $s + @{p}$.
              $$K = \frac{@{p} - @{a}}{@{b * h}} = @{K}$$
          - title: Evaluate the closed loop at zero frequency
            text: |
              Now $T = @{K * b}/(s + @{p})$, and a constant input corresponds to $s = 0$.
              $$T(0) = \frac{@{K * b}}{@{p}} = @{fix(K * b / p, 2)}$$
        takeaway: A single gain sets both the speed and the DC gain of a loop, so the two cannot be chosen separately.
      - id: open-loop-from-closed
        title: Recovering a plant from a closed-loop test
        skill: 2
        kind: chain
        variants:
          - {n: 6, a: 5, c: 16, h: 2}
          - {n: 4, a: 7, c: 22, h: 3}
          - {n: 5, a: 6, c: 28, h: 4}
        prompt: |
          A plant $G(s)$ can be tested only inside a negative feedback loop, with a constant gain of @{h} in the feedback path. The test gives
          $$\frac{Y}{R} = \frac{@{n}}{@{poly([1, a, c], "s")}}$$
          The plant is the whole forward path. What is $G(s)$?
        choice:
          show: '$\dfrac{@{it[1]}}{@{poly([1, a, it[2]], "s")}}$'
          right: {value: '[n, c - n * h]'}
          wrong:
            - value: '[n, c - n]'
              why: That undoes unity feedback, but this feedback path has a gain of @{h}.
            - value: '[n, c + n * h]'
              why: That closes the loop a second time instead of opening it.
            - value: '[n * h, c - n * h]'
              why: That is the loop gain $GH$, which still includes the feedback path.
        verify: 'G = answer[1] / (4 + 2 * a + answer[2]); near(G / (1 + h * G), n / (4 + 2 * a + c))'
        steps:
          - title: Find the signal that enters the plant
            text: |
              With $Y = TR$, the plant's input is $R - HY = (1 - HT)R$.
          - title: Divide the plant's output by its input
            text: |
              The reference cancels from the ratio.
              $$G = \frac{T}{1 - HT}$$
          - title: Clear the inner fractions
            text: |
              Multiply top and bottom by the measured denominator.
              $$\begin{aligned} G &= \frac{@{n}}{@{poly([1, a, c], "s")} - @{h} \times @{n}} \\ &= \frac{@{n}}{@{poly([1, a, c - n * h], "s")}} \end{aligned}$$
        takeaway: Wrapping equal positive feedback around a closed loop undoes its negative feedback.
  - id: several-loops
    title: Diagrams with Several Loops
    cards:
      - title: Work from the inside out
        text: |
          Replace the innermost loop with one block, and repeat. When two loops overlap, move a **pickoff** (branch point) or a summing junction until one loop lies inside the other.

          A move is allowed if **every path keeps its gain**. Suppose that a branch takes a signal $x$ just before a block of gain 5. Moved to the block's output, it would carry $5x$, so it needs an extra block of $1/5$. A path that no longer passes through a block needs a copy of it.
      - title: Mason's gain formula
        text: |
          In a **signal-flow graph**, each node adds its incoming branches. The overall gain is
          $$T = \frac{\sum P_k\Delta_k}{\Delta}$$
          Each $P_k$ is the gain of a forward path that repeats no node.

          To form $\Delta$, start from 1 and subtract every loop gain, sign included. Then add the product of each pair of loops that share **no node**, subtract such triples, and so on.

          $\Delta_k$ is $\Delta$ without the loops that touch path $k$.
      - title: A path that misses a loop
        text: |
          This graph has one loop, of gain $4 \times (-1) = -4$, so $\Delta = 5$.

          The straight path has a gain of 8 and touches the loop, so its $\Delta_k$ is 1. The upper path has a gain of 3 and misses the loop, so its $\Delta_k$ is 5.
          $$T = \frac{8 \times 1 + 3 \times 5}{5} = 4.6$$
        figures:
          - alt: Branches of gain 1, 4 and 2 run in a line from R to Y. A branch of gain −1 returns across the middle one. A branch of gain 3 goes directly from R to Y.
            diagram: |
              line 0,0 3,0 "1" midarrow above
              line 3,0 6,0 "4" midarrow above
              line 6,0 9,0 "2" midarrow above
              curve 6,0 4.5,-1 3,0 "−1" midarrow below
              curve 0,0 4.5,1.7 9,0 "3" midarrow above
              point 0,0 "R" left
              point 3,0
              point 6,0
              point 9,0 "Y" right
    problems:
      - id: moving-a-junction
        title: Moving a branch past a block
        skill: 3
        variants:
          - {what: 'A side branch of gain $H$ is picked off at the **input** of a block $G$. The pickoff is moved to the output of $G$.', was: H, now: GB, before: 0, after: 1, key: div, old: 'The branch leaves before the block, so its signal passes through $H$ alone.', new: 'The signal now passes through $G$ before it reaches the branch.', res: H/G}
          - {what: 'A side branch of gain $H$ is added in at the **input** of a block $G$. The summing junction is moved to the output of $G$.', was: GH, now: B, before: 1, after: 0, key: mul, old: 'The side signal passes through $H$ and then through $G$.', new: 'The side signal now joins after $G$ and misses it.', res: GH}
        prompt: |
          @{what} What must the gain of the side branch become, if the system is to behave as before?
        choice:
          pick: key
          options:
            - id: div
              text: $H/G$
              value: 3 / 5
              why: Dividing makes up for an extra trip through $G$, but this path has lost its trip through $G$.
            - id: mul
              text: $GH$
              value: '15'
              why: The moved branch already receives a factor of $G$, so this would apply it twice.
            - id: same
              text: $H$
              value: '3'
              why: The move changes whether this path goes through $G$, so its own gain has to change too.
            - id: loop
              text: $H/(1 + GH)$
              value: 3 / 16
              why: That form comes from closing a loop. Moving a branch closes nothing.
        verify: near(answer * 5^after, 3 * 5^before)
        steps:
          - title: Trace the side path before the move
            text: |
              @{old} Its gain is $@{was}$.
          - title: Trace it after the move
            text: |
              Call the new branch gain $B$. @{new} The path's gain is $@{now}$.
          - title: Make the two gains equal
            text: |
              The main path is unchanged, so only this one needs correcting. The branch must have the gain $@{res}$.
        takeaway: After moving a pickoff or a junction, restore the gain of the path that changed.
      - id: rate-and-position-loops
        title: A speed loop inside a position loop
        skill: 3
        variants:
          - {K: 10, a: 2, h: 0.4}
          - {K: 20, a: 3, h: 0.25}
          - {K: 30, a: 1, h: 0.2}
        prompt: |
          This servo feeds back both its speed and its position $Y$. What is $Y(s)/R(s)$?
        figures:
          - alt: R passes two summing junctions, the block @{K}/(s + @{a}) and the block 1/s to reach Y. The signal between the blocks is subtracted at the second junction through a gain of @{h}. Y is subtracted at the first junction.
            diagram: |
              text 0.1,0.5 "R"
              line 0,0 0.9,0 arrow
              circle 1.2,0 0.3
              line 1.5,0 2.3,0 arrow
              circle 2.6,0 0.3
              line 2.9,0 3.6,0 arrow
              rect 3.6,-0.55 6.8,0.55 "@{K}/(s + @{a})"
              line 6.8,0 8.2,0 arrow
              rect 8.2,-0.55 9.6,0.55 "1/s"
              line 9.6,0 11,0 arrow
              text 10.9,0.5 "Y"
              line 7.4,0 7.4,-1.6 6,-1.6 arrow
              rect 4.4,-2.1 6,-1.1 "@{h}"
              line 4.4,-1.6 2.6,-1.6 2.6,-0.3 arrow
              line 10.1,0 10.1,-2.7 1.2,-2.7 1.2,-0.3 arrow
              text 0.7,-0.7 "−"
              text 2.1,-0.7 "−"
        choice:
          show: '$\dfrac{@{K}}{@{poly(it, "s")}}$'
          right: {value: '[1, a + K * h, K]'}
          wrong:
            - value: '[1, a, K + K * h]'
              why: That takes the inner feedback from $Y$. It is picked off before the integrator.
            - value: '[1, a + h, K]'
              why: The inner loop gain includes the forward gain of @{K} as well as the @{h}.
            - value: '[1, a + K * h, 0]'
              why: That is the forward path after closing the inner loop. The outer loop is still open.
        verify: 'Y = K / (answer * [4, 2, 1]); near(2 * Y, K / (2 + a) * (1 - Y - h * 2 * Y))'
        steps:
          - title: Close the inner loop
            text: |
              Its feedback adds $@{K} \times @{h} = @{K * h}$ to the block's denominator.
              $$\frac{@{K}}{s + @{a} + @{K * h}} = \frac{@{K}}{s + @{a + K * h}}$$
          - title: Include the integrator
            text: |
              It is in series with the reduced block, so the two multiply.
              $$G = \frac{@{K}}{s^2 + @{a + K * h}s}$$
          - title: Close the outer loop
            text: |
              Unity negative feedback adds the numerator to the denominator.
              $$T = \frac{@{K}}{@{poly([1, a + K * h, K], "s")}}$$
        takeaway: Speed feedback raises a servo's damping term without changing its constant term.
      - id: mason-shared-node
        title: A graph with two neighboring loops
        skill: 4
        variants:
          - {a: 4, b: 5, p: 0.5, q: 1}
          - {a: 6, b: 3, p: 0.5, q: 2}
          - {a: 2, b: 8, p: 1, q: 0.25}
        let:
          D: 1 + a * p + b * q
        prompt: |
          What is the gain $Y/R$ of this signal-flow graph?
        figures:
          - alt: Branches run from R to A with gain 1, A to B with @{a}, B to C with @{b} and C to Y with 1. Return branches run from B to A with −@{p} and from C to B with −@{q}.
            diagram: |
              line 0,0 2,0 "1" midarrow above
              line 2,0 5,0 "@{a}" midarrow above
              line 5,0 8,0 "@{b}" midarrow above
              line 8,0 10,0 "1" midarrow above
              curve 5,0 3.5,-1.1 2,0 "−@{p}" midarrow below
              curve 8,0 6.5,-1.1 5,0 "−@{q}" midarrow below
              point 0,0 "R" above blue
              point 2,0 "A" above blue
              point 5,0 "B" above blue
              point 8,0 "C" above blue
              point 10,0 "Y" above blue
        number:
          answer: a * b / D
          decimals: 2
          slips:
            - value: a * b / (D + a * p * b * q)
              why: That includes the product of the two loops, but they touch at node B.
            - value: a * b / (2 - D)
              why: The loop gains are negative, so subtracting them makes $\Delta$ larger than 1.
        verify: near(answer, (inv([[1, p, 0], [-a, 1, q], [0, -b, 1]]) * [1, 0, 0])[3])
        steps:
          - title: List the forward paths and the loops
            text: |
              The only forward path has a gain of $@{a} \times @{b} = @{a * b}$. The loop through A and B has a gain of $@{-a * p}$, and the loop through B and C has $@{-b * q}$.
          - title: Check whether the loops touch
            text: |
              They share no branch, but they do share node B. So no product term appears.
              $$\Delta = 1 - (-@{a * p} - @{b * q}) = @{D}$$
          - title: Weight the path and divide
            text: |
              The path touches both loops, so its $\Delta_k$ is 1.
              $$\frac{Y}{R} = \frac{@{a * b}}{@{D}} = @{fix(a * b / D, 2)}$$
        takeaway: One shared node is enough to make two loops touch.
      - id: overlapping-loops
        title: Two loops that overlap
        skill: 3
        kind: chain
        variants:
          - {K: 4, p: 2, q: 12}
          - {K: 2, p: 3, q: 10}
          - {K: 5, p: 2, q: 16}
        prompt: |
          Neither loop in this diagram lies inside the other. What is $Y(s)/R(s)$?
        figures:
          - alt: R passes a junction, a gain of @{K}, a second junction and two blocks of 1/s to reach Y. The signal between the two integrators is subtracted at the first junction through a gain of @{p}. Y is subtracted at the second junction through a gain of @{q}.
            diagram: |
              text 0.1,0.5 "R"
              line 0,0 0.9,0 arrow
              circle 1.2,0 0.3
              line 1.5,0 2.2,0 arrow
              rect 2.2,-0.5 3.3,0.5 "@{K}"
              line 3.3,0 4.1,0 arrow
              circle 4.4,0 0.3
              line 4.7,0 5.4,0 arrow
              rect 5.4,-0.5 6.8,0.5 "1/s"
              line 6.8,0 8.2,0 arrow
              rect 8.2,-0.5 9.6,0.5 "1/s"
              line 9.6,0 11,0 arrow
              text 10.9,0.5 "Y"
              line 7.4,0 7.4,-1.6 5,-1.6 arrow
              rect 3.8,-2.1 5,-1.1 "@{p}"
              line 3.8,-1.6 1.2,-1.6 1.2,-0.3 arrow
              line 10.1,0 10.1,1.6 8,1.6 arrow
              rect 6.8,1.1 8,2.1 "@{q}"
              line 6.8,1.6 4.4,1.6 4.4,0.3 arrow
              text 0.7,-0.7 "−"
              text 3.9,0.8 "−"
        choice:
          show: '$\dfrac{@{K}}{@{poly(it, "s")}}$'
          right: {value: '[1, K * p, q]'}
          wrong:
            - value: '[1, 0, K * p + q]'
              why: That moves the lower pickoff to $Y$ without making up for the integrator that it crosses.
            - value: '[1, K * p, K * q]'
              why: The upper loop enters after the gain of @{K}, so it does not include that gain.
            - value: '[1, p, q]'
              why: The lower loop passes through the gain of @{K} as well as its own block.
        verify: 'Y = K / (answer * [4, 2, 1]); near(4 * Y, K * (1 - p * 2 * Y) - q * Y)'
        steps:
          - title: Move a pickoff so that the loops nest
            text: |
              The lower branch takes the signal before the last integrator, which is $sY$. Taken from $Y$ instead, it needs the gain $@{p}s$.
          - title: Reduce what is now the inner loop
            text: |
              Nothing leaves from between the integrators any more, so they combine as $1/s^2$, with feedback of @{q}.
              $$\frac{1/s^2}{1 + @{q}/s^2} = \frac{1}{s^2 + @{q}}$$
          - title: Close the remaining loop
            text: |
              The forward path is $@{K}/(s^2 + @{q})$, and the feedback is $@{p}s$. That adds $@{K * p}s$ to the denominator.
              $$T = \frac{@{K}}{@{poly([1, K * p, q], "s")}}$$
        takeaway: Moving a pickoff past an integrator multiplies its branch by s.
      - id: mason-two-paths
        title: A graph with a bypass
        skill: 4
        kind: chain
        variants:
          - {a: 2, b: 3, c: 4, f: 5, p: 1, q: 0.25}
          - {a: 6, b: 2, c: 2, f: 4, p: 0.5, q: 2}
          - {a: 4, b: 5, c: 3, f: 2, p: 1, q: 1}
        let:
          D: (1 + a * p) * (1 + c * q)
          N: a * b * c + f * c * (1 + a * p)
        prompt: |
          One branch of this signal-flow graph skips nodes A and B. Find the overall gain from R to Y.
        figures:
          - alt: Branches run from R to A with gain 1, A to B with @{a}, B to C with @{b}, C to D with @{c} and D to Y with 1. Return branches run from B to A with −@{p} and from D to C with −@{q}. A branch of gain @{f} runs from R to C.
            diagram: |
              line 0,0 2,0 "1" midarrow below
              line 2,0 4,0 "@{a}" midarrow above
              line 4,0 6,0 "@{b}" midarrow below
              line 6,0 8,0 "@{c}" midarrow above
              line 8,0 10,0 "1" midarrow below
              curve 4,0 3,-1 2,0 "−@{p}" midarrow below
              curve 8,0 7,-1 6,0 "−@{q}" midarrow below
              curve 0,0 3,1.8 6,0 "@{f}" midarrow above
              point 0,0 "R" below blue
              point 2,0 "A" above blue
              point 4,0 "B" above blue
              point 6,0 blue
              text 6.2,0.5 "C" blue
              point 8,0 "D" above blue
              point 10,0 "Y" above blue
        number:
          answer: N / D
          decimals: 2
          slips:
            - value: (a * b * c + f * c) / D
              why: The bypass misses the loop through A and B, so its $\Delta_k$ is not 1.
            - value: N / (1 + a * p + c * q)
              why: The two loops share no node, so their product belongs in $\Delta$.
        verify: near(answer, (inv([[1, p, 0, 0], [-a, 1, 0, 0], [0, -b, 1, q], [0, 0, -c, 1]]) * [1, 0, f, 0])[4])
        steps:
          - title: Trace every forward path
            text: |
              The straight path has $P_1 = @{a} \times @{b} \times @{c} = @{a * b * c}$. The bypass has $P_2 = @{f} \times @{c} = @{f * c}$.
          - title: Build the determinant from the loops
            text: |
              The loop gains are $@{-a * p}$ and $@{-c * q}$. They have no node in common, so their product is added.
              $$\Delta = 1 + @{a * p} + @{c * q} + @{a * p * c * q} = @{D}$$
          - title: See which loops each path leaves untouched
            text: |
              The straight path touches both, so $\Delta_1 = 1$. The bypass misses the loop through A and B, so $\Delta_2 = 1 + @{a * p} = @{1 + a * p}$.
          - title: Add the weighted paths
            text: |
              Both paths share the same denominator.
              $$\frac{@{a * b * c} + @{f * c} \times @{1 + a * p}}{@{D}} = @{fix(N / D, 2)}$$
        takeaway: A loop that a path never touches stays in that path's cofactor.
  - id: disturbance-and-sensitivity
    title: Disturbances and Sensitivity
    cards:
      - title: One input at a time
        text: |
          A linear loop's responses to its inputs add, so set $R = 0$ to study a disturbance. The numerator is the direct path **from where it enters** to the output. The denominator is the same for every input.
          $$\frac{Y}{D} = \frac{P}{1 + CP}$$
          For a constant disturbance in a stable loop, set $s = 0$. With $C = 12$ and $P(0) = 2$, a unit disturbance shifts the output by $2/25 = 0.08$ instead of 2.
        figures:
          - alt: In a unity negative feedback loop, the disturbance D is added between the controller C and the plant P.
            diagram: |
              text 0.1,0.5 "R"
              line 0,0 0.9,0 arrow
              circle 1.2,0 0.3
              line 1.5,0 2.5,0 arrow
              rect 2.5,-0.5 4,0.5 "C"
              line 4,0 5,0 arrow
              circle 5.3,0 0.3
              line 5.3,1.3 5.3,0.3 arrow
              text 5.8,1.1 "D"
              line 5.6,0 6.8,0 arrow
              rect 6.8,-0.5 8.3,0.5 "P"
              line 8.3,0 10.5,0 arrow
              text 10.4,0.5 "Y"
              line 9.4,0 9.4,-1.4 1.2,-1.4 1.2,-0.3 arrow
              text 0.7,-0.7 "−"
      - title: Feedback trades gain for precision
        text: |
          The **sensitivity** of $T$ to a parameter $p$ is the ratio of their fractional changes, for small changes.
          $$S_p = \frac{p}{T}\,\frac{\partial T}{\partial p}$$
          For $T = G/(1 + GH)$ with loop gain $L = GH$,
          $$S_G = \frac{1}{1 + L} \qquad S_H = \frac{-L}{1 + L}$$
          With $L = 99$, a 1% rise in $G$ raises $T$ by only 0.01%. For a sinusoid of frequency $\omega$, evaluate $L$ at $s = j\omega$ as a complex number.
    problems:
      - id: disturbance-path
        title: From a disturbance to the output
        skill: 5
        variants:
          - {K: 4, b: 3, a: 7}
          - {K: 5, b: 2, a: 6}
          - {K: 3, b: 6, a: 9}
        prompt: |
          What is the transfer function $Y(s)/D(s)$ of this loop?
        figures:
          - alt: In a unity negative feedback loop, the controller is @{K}/s and the plant is @{b}/(s + @{a}). The disturbance D is added between them.
            diagram: |
              text 0.1,0.5 "R"
              line 0,0 0.9,0 arrow
              circle 1.2,0 0.3
              line 1.5,0 2.3,0 arrow
              rect 2.3,-0.5 3.8,0.5 "@{K}/s"
              line 3.8,0 4.6,0 arrow
              circle 4.9,0 0.3
              line 4.9,1.4 4.9,0.3 arrow
              text 4.9,1.8 "D"
              text 5.35,0.7 "+"
              line 5.2,0 6,0 arrow
              rect 6,-0.5 9,0.5 "@{b}/(s + @{a})"
              line 9,0 10.6,0 arrow
              text 10.5,0.5 "Y"
              line 9.6,0 9.6,-1.4 1.2,-1.4 1.2,-0.3 arrow
              text 0.7,-0.7 "−"
        choice:
          show: '$\dfrac{@{poly(it[1:3], "s")}}{@{poly([1, a, it[4]], "s")}}$'
          right: {value: '[0, b, 0, K * b]'}
          wrong:
            - value: '[0, 0, K * b, K * b]'
              why: That is $Y/R$. The disturbance does not pass through the controller on its way to $Y$.
            - value: '[1, a, 0, K * b]'
              why: That is for a disturbance added after the plant. This one passes through the plant.
            - value: '[0, b, 0, -K * b]'
              why: The disturbance enters with a plus sign, but the loop still has its minus sign.
        verify: 'Y = (answer[1:3] * [49, 7, 1]) / (49 + 7 * a + answer[4]); near(Y, b / (7 + a) * (1 - K / 7 * Y))'
        steps:
          - title: Switch off the other input
            text: |
              With $R = 0$, the controller sees $-Y$. The plant receives its output plus $D$.
              $$Y = \frac{@{b}}{s + @{a}}\left(D - \frac{@{K}}{s}Y\right)$$
          - title: Gather the terms in the output
            text: |
              Multiplying by $s(s + @{a})$ clears both fractions.
              $$(s^2 + @{a}s)Y + @{K * b}Y = @{b}sD$$
          - title: Form the ratio and test it
            text: |
              $$\frac{Y}{D} = \frac{@{b}s}{@{poly([1, a, K * b], "s")}}$$
              This is zero at $s = 0$, so the integrator removes a constant disturbance completely.
        takeaway: A pole of the controller becomes a zero of the disturbance response.
      - id: gain-for-precision
        title: The raw gain that precision costs
        skill: 6
        variants:
          - {T: 20, da: 2, dt: 0.05}
          - {T: 50, da: 1, dt: 0.04}
          - {T: 10, da: 3, dt: 0.02}
        let:
          F: da / dt
        prompt: |
          An amplifier of gain $A$ is put in a negative feedback loop with an exact, constant $H$. The closed-loop gain must be @{T}, and a @{da}% drift in $A$ may change it by only @{dt}%. Using the small-change sensitivity, what is the least $A$ that will do?
        number:
          answer: T * F
          slips:
            - value: F - 1
              why: That is the loop gain $AH$ that is needed, not the amplifier's gain.
            - value: T * (F - 1)
              why: That takes $H$ as exactly $1/@{T}$, which would leave the closed-loop gain short of @{T}.
        verify: 'H = 1 / T - 1 / answer; near(slope(f(u) = u * answer / (1 + u * answer * H), 1) / T * da, dt, 0.0001)'
        steps:
          - title: Turn the drift limit into a sensitivity
            text: |
              Sensitivity is the ratio of the two percent changes, and for the forward gain it equals $1/(1 + AH)$.
              $$1 + AH = \frac{@{da}}{@{dt}} = @{F}$$
          - title: Use the required closed-loop gain
            text: |
              The same factor divides the gain, since $T = A/(1 + AH)$.
              $$A = @{T} \times @{F} = @{T * F}$$
          - title: Confirm that a feedback gain exists
            text: |
              Choosing $H = @{F - 1}/@{T * F}$ makes the loop gain @{F - 1}, which meets both conditions.
        takeaway: Feedback reduces sensitivity by exactly the factor by which it reduces gain.
      - id: gain-against-hill
        title: Holding speed on a hill
        skill: 5
        kind: chain
        variants:
          - {m: 1200, b: 50, F: 600, dv: 0.5, g: 25}
          - {m: 1500, b: 60, F: 720, dv: 0.8, g: 30}
          - {m: 1000, b: 40, F: 450, dv: 0.6, g: 20}
        prompt: |
          A car's speed, in m/s, responds to force through $1/(@{m}s + @{b})$. Its cruise control opens the throttle by $K$ percent for each m/s of speed error, and each percent gives @{g} N.

          A hill adds a steady opposing force of @{F} N. What is the least $K$ that keeps the steady loss of speed within @{dv} m/s?
        number:
          answer: (F / dv - b) / g
          decimals: 1
          slips:
            - value: F / dv / g
              why: That has the engine supply the whole force. Drag also falls as the car slows, which is the 1 in $1 + L$.
            - value: F / dv - b
              why: That is in newtons for each m/s. It still has to be divided by the engine's gain.
        verify: near(ode(f(t, v) = (-b * v - g * answer * v - F) / m, 0, 0, 25), -dv, 0.001)
        steps:
          - title: Find the path from the force to the speed
            text: |
              The hill acts directly on the plant $P$, while the loop gain is $@{g}KP$. Clearing fractions in $P/(1 + @{g}KP)$ gives
              $$\frac{1}{@{m}s + @{b} + @{g}K}$$
          - title: Take the steady state
            text: |
              The loop is stable for positive $K$, so set $s = 0$. The mass drops out.
              $$\frac{@{F}}{@{b} + @{g}K} \le @{dv}$$
          - title: Solve at the limit
            text: |
              The denominator must reach $@{F}/@{dv} = @{F / dv}$.
              $$K = \frac{@{F / dv} - @{b}}{@{g}} = @{fix((F / dv - b) / g, 1)}$$
        takeaway: Proportional feedback shrinks the effect of a steady load but needs some error to push against it.
      - id: plant-and-sensor-drift
        title: When the plant and the sensor both drift
        skill: 6
        kind: chain
        variants:
          - {G: 38, H: 0.5, g: 3, h: 1}
          - {G: 45, H: 0.2, g: 2, h: 0.5}
          - {G: 96, H: 0.25, g: 2, h: 0.75}
        let:
          L: G * H
          ans: (g - L * h) / (1 + L)
        prompt: |
          A negative feedback loop has a forward gain of @{G} and a sensor gain of @{H}. As it warms up, the forward gain rises by @{g}% and the sensor gain rises by @{h}%.

          Use the small-change sensitivities to estimate the percent change in the closed-loop gain, with its sign.
        number:
          answer: ans
          decimals: 2
          tolerance: 0.02
          unit: '%'
          slips:
            - value: (g + L * h) / (1 + L)
              why: A sensor that reads higher makes the loop lower its output, so that sensitivity is negative.
            - value: (g - h) / (1 + L)
              why: Only the forward path's drift is divided by $1 + L$. The sensor's passes through almost in full.
        verify: near(answer, slope(f(u) = 100 * log(G * (1 + g * u / 100) / (1 + G * H * (1 + g * u / 100) * (1 + h * u / 100))), 0), 0.001)
        steps:
          - title: Find the loop gain
            text: |
              Both sensitivities depend only on the gain around the loop.
              $$L = @{G} \times @{H} = @{L}$$
          - title: Work out each sensitivity
            text: |
              The loop corrects changes in the forward path, but it believes its sensor.
              $$S_G = \frac{1}{1 + @{L}} = @{1 / (1 + L)}$$
              $$S_H = \frac{-@{L}}{1 + @{L}} = @{-L / (1 + L)}$$
          - title: Add the two effects
            text: |
              Small changes add, each weighted by its sensitivity. In percent,
              $$@{1 / (1 + L)} \times @{g} - @{L / (1 + L)} \times @{h} = @{fix(ans, 2)}$$
        takeaway: High loop gain shifts the need for precision from the plant to the sensor.
      - id: sensitivity-at-frequency
        title: Sensitivity at one frequency
        skill: 6
        kind: chain
        variants:
          - {K: 20, a: 2, w: 4}
          - {K: 10, a: 1, w: 3}
          - {K: 25, a: 3, w: 4}
        let:
          top: sqrt(w^4 + (a * w)^2)
          bot: sqrt((K - w^2)^2 + (a * w)^2)
        prompt: |
          A unity negative feedback loop has the forward path
          $$G(s) = \frac{K}{s(s + @{a})}$$
          with $K = @{K}$. What is the magnitude of the sensitivity of the closed-loop transfer function to $K$, at $\omega = @{w}$ rad/s?
        number:
          answer: top / bot
          decimals: 2
          slips:
            - value: 1 / (1 + K / top)
              why: That adds 1 to the magnitude of $G$. They must be added as complex numbers, and here they partly cancel.
            - value: K / bot
              why: That is the magnitude of the closed-loop transfer function itself.
        verify: 'T(k) = k / ((w * i) * (w * i + a) + k); near(answer, abs(T(K * 1.000001) / T(K) - 1) * 1e6, 0.001)'
        steps:
          - title: Write the sensitivity as a function of s
            text: |
              $K$ scales the whole forward path, so its sensitivity is $1/(1 + G)$.
              $$S = \frac{@{poly([1, a, 0], "s")}}{@{poly([1, a, K], "s")}}$$
          - title: Substitute the frequency
            text: |
              At $s = j@{w}$, the term $s^2$ is $-@{w^2}$.
              $$S = \frac{@{rect(-w^2 + a * w * i, "j")}}{@{rect(K - w^2 + a * w * i, "j")}}$$
          - title: Divide the magnitudes
            text: |
              $$|S| \approx \frac{@{fix(top, 3)}}{@{fix(bot, 3)}} \approx @{fix(top / bot, 2)}$$
              This exceeds 1, so at this frequency the closed loop is more sensitive than the open loop.
        takeaway: Feedback increases sensitivity at frequencies where the loop gain comes close to −1.
