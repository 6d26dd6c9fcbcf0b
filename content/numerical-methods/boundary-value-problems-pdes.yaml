skills:
  - Correct the starting slope in the shooting method
  - Turn a boundary value problem into finite-difference equations
  - Find grid values with the five-point Laplace stencil
  - Impose a derivative condition with a ghost node
  - Take a stable explicit step of the heat equation
  - Choose a time step that meets the CFL condition
lessons:
  - id: two-point-problems
    title: Conditions at Both Ends
    cards:
      - title: Aim, miss and aim again
        text: |
          A **boundary value problem** gives a condition at each end. The **shooting method** guesses the missing starting slope $s$, integrates across, and sees how far it misses the far condition. Making that miss zero is root finding, usually by the secant method on the latest two shots.

          If slopes of 0 and 2 land at 1 and 5, a target of 4 calls for 1.5. For a **linear** equation, the miss is linear in $s$, so this one correction is exact.
        figures:
          - alt: Two trial curves leave the same starting point and end at heights 1 and 5. The target is at height 4.
            plot: |
              x 0..2.5 "x" step=1
              y 0..6 "y" step=1
              axes height=140
              fn 2 - x^2/4 on=0..2 "s = 0"
              fn 2 + 2*x - x^2/4 on=0..2 "s = 2" at=1
              point 2,4 "Target" below
      - title: Solve for all the nodes at once
        text: |
          The **finite-difference method** replaces the derivatives at each interior node by central differences, with spacing $h$:
          $$y'' \approx \frac{y_{i-1} - 2y_i + y_{i+1}}{h^2}$$
          $$y' \approx \frac{y_{i+1} - y_{i-1}}{2h}$$
          Multiply through by $h^2$, and move known boundary values to the right. Each equation links three neighbors, so the system is tridiagonal.

          For $y'' = 8$ with zero at both ends of $[0, 1]$, and $h = 0.5$, the one equation is $-2y_1 = 2$.
    problems:
      - id: third-shot
        title: Aiming after two shots
        skill: 1
        variants:
          - {p: 0.5, q: 2.5, A: 4, B: 8, T: 7}
          - {p: 2, q: 4, A: 2, B: 6, T: 7}
          - {p: 2, q: 5, A: 2, B: 8, T: 4}
        let:
          m: (B - A) / (q - p)
        prompt: |
          The graph shows two shots for a linear boundary value problem, with starting slopes $s = @{p}$ and $s = @{q}$. Both end on the grid. Which starting slope meets the condition $y(2) = @{T}$?
        figures:
          - alt: Two curves start at (0, 1). The one with starting slope @{p} ends at (2, @{A}), and the one with slope @{q} ends at (2, @{B}).
            plot: |
              x 0..2.5 "x" step=0.5
              y 0..9 "y" step=1
              axes height=190
              fn 1 + @{p}*x + (@{(A - 1 - 2 * p) / 4})*x^2 on=0..2 "s = @{p}" at=1.4
              fn 1 + @{q}*x + (@{(B - 1 - 2 * q) / 4})*x^2 on=0..2 "s = @{q}" at=1.1
              point 2,@{A}
              point 2,@{B}
        number:
          answer: p + (T - A) / m
          slips:
            - value: p + (T - A) * m
              why: That multiplies the miss by the height gained for each unit of slope. It must be divided by that.
            - value: q * T / B
              why: That makes the end value proportional to the slope, but a zero slope would not land at zero.
        verify: w = (answer - p) / (q - p); near((1 - w) * A + w * B, T)
        steps:
          - title: Read where each shot lands
            text: |
              At $x = 2$, a slope of @{p} gives @{A}, and a slope of @{q} gives @{B}.
          - title: Find what a unit of slope is worth
            text: |
              The equation is linear, so this rate is the same for every slope.
              $$\frac{@{B} - @{A}}{@{q} - @{p}} = @{m}$$
          - title: Correct the first shot
            text: |
              It must land @{T - A} higher.
              $$s = @{p} + \frac{@{T - A}}{@{m}} = @{p + (T - A) / m}$$
        takeaway: For a linear equation, two shots and one linear interpolation give the exact starting slope.
      - id: difference-equation-row
        title: One row of the system
        skill: 2
        variants:
          - {p: 4, q: 10, h: 0.1}
          - {p: 3, q: 5, h: 0.2}
          - {p: 2, q: 8, h: 0.25}
        let:
          a: p * h / 2
          b: q * h^2
        prompt: |
          Central differences with $h = @{h}$ are applied to $y'' + @{p}y' - @{q}y = 0$. After multiplying by $h^2$, what are the coefficients of $y_{i-1}$, $y_i$ and $y_{i+1}$, in that order?
        choice:
          show: '$@{it[1]},\ @{it[2]},\ @{it[3]}$'
          right: {value: '[1 - a, -2 - b, 1 + a]'}
          wrong:
            - value: '[1 + a, -2 - b, 1 - a]'
              why: That reverses the first difference. It is the next value minus the previous one.
            - value: '[1 - 2 * a, -2 - b, 1 + 2 * a]'
              why: That divides the first difference by $h$, but its two samples are $2h$ apart.
            - value: '[1 - a, -2 - q, 1 + a]'
              why: That leaves the undifferentiated term without its factor of $h^2$.
        verify: 'near(answer * [1, 1, 1], -q * h^2) and near(answer * [-h, 0, h], p * h^2) and near(answer * [h^2, 0, h^2], 2 * h^2)'
        steps:
          - title: Scale the second derivative's stencil
            text: |
              Multiplying by $h^2$ clears its denominator, and leaves the weights 1, −2 and 1.
          - title: Add the first derivative's share
            text: |
              It becomes a multiple of $y_{i+1} - y_{i-1}$, with the factor
              $$\frac{@{p} \times @{h}}{2} = @{a}$$
              So the previous node gets @{1 - a}, and the next gets @{1 + a}.
          - title: Add the undifferentiated term
            text: |
              It involves only the center node.
              $$-2 - @{q} \times @{h}^2 = @{-2 - b}$$
        takeaway: A first derivative tilts the two outer coefficients, and an undifferentiated term changes only the center.
      - id: nonlinear-shooting-loop
        title: One round of shooting
        skill: 1
        kind: recall
        prompt: |
          A nonlinear equation for $y''$ has known values $y(0)$ and $y(1)$. Order the work of the shooting method, from the start to the first shot with a computed slope.
        order:
          - text: Guess two values of $y'(0)$
            why: An initial value solver cannot start without both a value and a slope.
          - text: Integrate both guesses to $x = 1$
            why: Each guess completes an initial value problem.
          - text: Subtract the required $y(1)$ from both results
            why: The misses are known only once the shots have landed.
          - text: Find the zero of the line of miss against slope
            why: The secant line needs two slopes and their two misses.
          - text: Integrate with the interpolated slope
            why: The miss is not linear in the slope, so the new slope must be tested.
        steps:
          - title: Find what an initial value solver lacks
            text: |
              It needs $y(0)$ and $y'(0)$, and only the first is given. Two guesses for the slope give two solutions.
          - title: Turn the far condition into a root
            text: |
              Each solution's end value minus the required one is a sample of the miss, as a function of the starting slope.
          - title: Improve the slope and test it
            text: |
              The secant through those samples suggests a better slope. For a nonlinear equation it is only an estimate, so it needs a shot of its own.
        takeaway: Shooting is root finding in which every function evaluation is a whole integration.
      - id: two-interior-nodes
        title: A rod with two unknown nodes
        skill: 2
        kind: chain
        variants:
          - {q: 4, A: 80, B: 40}
          - {q: 8, A: 90, B: 30}
          - {q: 12, A: 60, B: 12}
        let:
          d: 2 + q / 4
          Y: (d * A + B) / (d^2 - 1)
        prompt: |
          A rod's temperature above the air obeys $y'' = @{q}y$, with the end values shown. Using central differences on these four nodes, what is $y_1$?
        figures:
          - alt: Four nodes lie at x = 0, 0.5, 1 and 1.5. Their values are @{A}, y 1, y 2 and @{B}.
            diagram: |
              line 0,0 9,0 gray
              point 0,0 "@{A}" above
              point 3,0 "y_1" open blue above
              point 6,0 "y_2" open blue above
              point 9,0 "@{B}" above
              text 0,-0.6 "x = 0"
              text 3,-0.6 "0.5"
              text 6,-0.6 "1"
              text 9,-0.6 "1.5"
        number:
          answer: Y
          decimals: 1
          slips:
            - value: (d * B + A) / (d^2 - 1)
              why: That is $y_2$, the node nearer the right end.
            - value: A / d
              why: That drops $y_2$ from the first equation. The two unknowns must be solved together.
            - value: ((2 + q) * A + B) / ((2 + q)^2 - 1)
              why: That leaves out the $h^2$ under the second difference.
        verify: 'w = 2 * answer - A + 0.25 * q * answer; near((answer - 2 * w + B) / 0.25, q * w)'
        steps:
          - title: Write the equation at a general node
            text: |
              With $h = 0.5$, the second difference equals $@{q}h^2 = @{q / 4}$ times the center value. Collecting terms,
              $$@{d}y_i = y_{i-1} + y_{i+1}$$
          - title: Apply it at both unknown nodes
            text: |
              Each has one known neighbor.
              $$\begin{aligned} @{d}y_1 &= @{A} + y_2 \\ @{d}y_2 &= y_1 + @{B} \end{aligned}$$
          - title: Eliminate the second unknown
            text: |
              Multiply the first equation by @{d} and substitute the second, to get $@{d^2}y_1 = @{d * A} + y_1 + @{B}$.
              $$y_1 = \frac{@{d * A + B}}{@{d^2 - 1}} = @{fix(Y, 1)}$$
        takeaway: Each interior node gives one equation, and boundary values enter as known neighbors.
      - id: shooting-mixed-condition
        title: Shooting at a cooled end
        skill: 1
        kind: chain
        variants:
          - {k: 2, A: 10, P: 4, B: 8, Q: 2}
          - {k: 3, A: 6, P: 2, B: 5, Q: 0}
          - {k: 2, A: 12, P: 11, B: 10, Q: 8}
        let:
          F: P + k * A
          G: Q + k * B
        prompt: |
          A linear second-order equation has a fixed $y(0)$, and must satisfy $y'(1) = -@{k}y(1)$ at its cooled end. Two shots give these results. What is the correct starting slope?

          | $y'(0)$ | $y(1)$ | $y'(1)$ |
          |---|---|---|
          | 0 | @{A} | @{P} |
          | −1 | @{B} | @{Q} |
        number:
          answer: -F / (F - G)
          decimals: 2
          slips:
            - value: -A / (A - B)
              why: That makes the end value zero. The condition ties it to the end slope instead.
            - value: -P / (P - Q)
              why: That makes the end slope zero, as for an insulated end.
            - value: F / (F - G)
              why: That goes the wrong way. The miss shrank when the starting slope was lowered.
        verify: near(P + (P - Q) * answer, -k * (A + (A - B) * answer))
        steps:
          - title: Define the miss for this condition
            text: |
              It is the quantity that should be zero, $y'(1) + @{k}y(1)$.
          - title: Score both shots
            text: |
              Each needs both of its end results.
              $$@{P} + @{k}(@{A}) = @{F}$$
              $$@{Q} + @{k}(@{B}) = @{G}$$
          - title: Extend the trend to a zero miss
            text: |
              Both end results are linear in the starting slope, so each unit by which it is lowered removes @{F - G} from the miss.
              $$y'(0) = -\frac{@{F}}{@{F - G}} = @{-F / (F - G)}$$
        takeaway: For any far condition, move everything to one side and shoot to make that quantity zero.
  - id: stencils-and-ghosts
    title: Stencils and Ghost Nodes
    cards:
      - title: Each node is the mean of its neighbors
        text: |
          On a square grid of spacing $h$, add the second differences in both directions. With $S$ as the sum of the **four** nearest neighbors,
          $$u_{xx} + u_{yy} \approx \frac{S - 4u}{h^2}$$
          Steady heat flow without sources obeys **Laplace's equation**, which sets this to zero. Each interior node is then the mean of those neighbors, here 25. Diagonal nodes play no part. Unknown neighbors give simultaneous equations, which symmetry can often shorten.
        figures:
          - alt: A center node u is joined to four neighbors with values 10, 20, 30 and 40.
            diagram: |
              line -2,0 2,0 gray
              line 0,-2 0,2 gray
              point -2,0 "10" left
              point 0,2 "20" above
              point 2,0 "30" right
              point 0,-2 "40" below
              point 0,0 "u" open blue above-right
              height 140
      - title: A ghost node carries a slope
        text: |
          When a boundary gives a derivative, the value there is unknown and needs its own equation. Its stencil reaches a **ghost node**, one step outside. Fix the ghost with a central difference. At a left end with slope $g$,
          $$\frac{u_1 - u_{-1}}{2h} = g$$
          so $u_{-1} = u_1 - 2hg$. At a right end, the ghost is the inner neighbor **plus** $2hg$.

          An **insulated** boundary has zero slope, so its ghost simply mirrors the inner neighbor.
    problems:
      - id: heated-plate-node
        title: A node in a heated plate
        skill: 3
        variants:
          - {N: 50, E: 40, S: 20, W: 30, q: 32}
          - {N: 70, E: 64, S: 44, W: 46, q: 48}
          - {N: 24, E: 36, S: 30, W: 18, q: 80}
        let:
          T: N + E + S + W
        prompt: |
          A heated plate obeys $u_{xx} + u_{yy} = -@{q}$. The grid spacing is 0.5 in both directions. What value does the five-point stencil give at the center node?
        figures:
          - alt: The center node has neighbors of @{N} above, @{E} to the right, @{S} below and @{W} to the left.
            diagram: |
              line -2,0 2,0 gray
              line 0,-2 0,2 gray
              point -2,0 "@{W}" left
              point 0,2 "@{N}" above
              point 2,0 "@{E}" right
              point 0,-2 "@{S}" below
              point 0,0 "u" open blue above-right
              height 150
        number:
          answer: (T + q / 4) / 4
          slips:
            - value: T / 4
              why: That is the plain mean, which holds only without a source.
            - value: (T - q / 4) / 4
              why: That has the source's sign reversed. Heating lifts a node above the mean of its neighbors.
            - value: (T + q) / 4
              why: That leaves the source without its factor of $h^2$.
        verify: near(((E - answer) / 0.5 - (answer - W) / 0.5) / 0.5 + ((N - answer) / 0.5 - (answer - S) / 0.5) / 0.5, -q)
        steps:
          - title: Replace the derivatives with the stencil
            text: |
              The four neighbors add to @{T}.
              $$\frac{@{T} - 4u}{0.5^2} = -@{q}$$
          - title: Clear the denominator
            text: |
              The source is multiplied by the square of the spacing.
              $$@{T} - 4u = -@{q / 4}$$
          - title: Solve for the center
            text: |
              It comes out above the neighbors' mean of @{T / 4}, so that the added heat can flow away.
              $$u = \frac{@{T} + @{q / 4}}{4} = @{(T + q / 4) / 4}$$
        takeaway: A source lifts a node above its neighbors' mean by a quarter of its strength times the squared spacing.
      - id: four-ghosts
        title: Ghost values for four conditions
        skill: 4
        variants:
          - {a: 20, b: 24}
          - {a: 30, b: 32}
        prompt: |
          A grid has $h = 0.1$. At its **left** end, the current values are $u_0 = @{a}$ on the boundary and $u_1 = @{b}$ beside it. Match each boundary condition to the ghost value $u_{-1}$ that a central difference gives.
        match:
          - left: $u'(0) = 0$
            right: '@{b}'
            why: With no slope, the ghost mirrors the inner neighbor.
          - left: $u'(0) = 10$
            right: '@{b - 2}'
            why: The values must rise by 2 over the two steps from the ghost to the inner neighbor.
          - left: $u'(0) = -10$
            right: '@{b + 2}'
            why: The values fall to the right, so the ghost is the higher one.
          - left: $u'(0) = 2u(0)$
            right: '@{b - 0.4 * a}'
            why: The boundary value makes the slope @{2 * a}, which is a rise of @{0.4 * a} over two steps.
        steps:
          - title: Center a difference on the boundary
            text: |
              It runs from the ghost to the inner neighbor, a distance of 0.2.
              $$u_{-1} = @{b} - 0.2\,u'(0)$$
          - title: Put in the three fixed slopes
            text: |
              Slopes of 0, 10 and −10 give @{b}, @{b - 2} and @{b + 2}. None of them uses the boundary value.
          - title: Handle the slope that depends on the boundary
            text: |
              Here the slope is twice $u_0$.
              $$@{b} - 0.2 \times @{2 * a} = @{b - 0.4 * a}$$
        takeaway: A ghost is tied to the inner neighbor, two steps away, by the slope at the boundary between them.
      - id: insulated-edge-node
        title: A node on an insulated edge
        skill: 4
        kind: chain
        variants:
          - {N: 70, S: 30, E: 80}
          - {N: 40, S: 20, E: 54}
          - {N: 90, S: 66, E: 42}
        prompt: |
          A plate obeys Laplace's equation on a square grid, and its left edge is insulated. Using a ghost node and central differences, what is the value $u$ on that edge?
        figures:
          - alt: Node u is on the insulated left edge. Its neighbors along the edge are @{N} and @{S}, and its neighbor inside the plate is @{E}.
            diagram: |
              ground 0,-2.6 0,2.6 left
              line 0,0 2,0 gray
              point 0,2 "@{N}" right
              point 0,-2 "@{S}" right
              point 2,0 "@{E}" right
              point 0,0 "u" open blue above-right
              height 160
        choice:
          show: '@{fix(it, 1)}'
          right: {value: (N + S + 2 * E) / 4}
          wrong:
            - value: (N + S + E) / 3
              why: That averages the three real neighbors equally. The ghost makes the inner one count twice.
            - value: (N + S + E) / 4
              why: That gives the ghost a value of zero. It is the slope that is zero.
            - value: E
              why: That imposes the zero slope by a one-sided difference, and never uses the equation at the edge.
        verify: near((N - answer) / 2 + (S - answer) / 2, answer - E)
        steps:
          - title: Supply the missing neighbor
            text: |
              No heat crosses the edge, so the central difference across it is zero. The ghost equals the inner neighbor, @{E}.
          - title: Treat the node like an interior one
            text: |
              It now has four neighbors, and Laplace's equation makes it their mean.
              $$u = \frac{@{N} + @{S} + 2(@{E})}{4} = @{(N + S + 2 * E) / 4}$$
          - title: Check the weights against the physics
            text: |
              An edge node owns half a cell. Its inner face is twice as long as its upper and lower faces, so the inner neighbor should count double.
        takeaway: On an insulated edge, the inner neighbor counts twice in the five-point mean.
      - id: four-node-plate
        title: Four unknowns in a square plate
        skill: 3
        kind: chain
        variants:
          - {T: 100, S: 20, B: 60}
          - {T: 80, S: 10, B: 0}
          - {T: 120, S: 30, B: 40}
        let:
          P: T + S
          Q: B + S
        prompt: |
          A square plate obeys Laplace's equation, with each edge held at the temperature shown, in °C. What does the five-point stencil give at node P?
        figures:
          - alt: A square has four interior nodes in two rows. The top edge is at @{T}, both sides are at @{S} and the bottom is at @{B}. P is the upper left node.
            diagram: |
              line 2,0 2,6 gray thin
              line 4,0 4,6 gray thin
              line 0,2 6,2 gray thin
              line 0,4 6,4 gray thin
              rect 0,0 6,6 "@{B}" "@{S}" "@{T}" "@{S}"
              point 2,4 "P" blue above-left
              point 4,4 blue
              point 2,2 blue
              point 4,2 blue
              height 190
        number:
          answer: (3 * P + Q) / 8
          decimals: 1
          unit: °C
          slips:
            - value: (T + 2 * S + B) / 4
              why: That is the mean of the four edges, which belongs at the plate's center.
            - value: P / 4
              why: That counts the two unknown neighbors as zero.
            - value: (P + 3 * Q) / 8
              why: That is the temperature in the lower row.
        verify: near(answer, iterate(f(v) = [T + S + v[2] + v[3], T + S + v[1] + v[4], B + S + v[1] + v[4], B + S + v[2] + v[3]] / 4, [0, 0, 0, 0], 60)[1])
        steps:
          - title: Use symmetry to cut down the unknowns
            text: |
              The two sides match, so the upper nodes share one value, $p$, and the lower nodes another, $q$.
          - title: Write the stencil once for each row
            text: |
              Every node has two boundary neighbors, its twin and one node of the other row.
              $$\begin{aligned} 4p &= @{P} + p + q \\ 4q &= @{Q} + q + p \end{aligned}$$
          - title: Solve the pair
            text: |
              The first gives $q = 3p - @{P}$. Putting that into $3q = @{Q} + p$ leaves $8p = @{3 * P + Q}$.
              $$p = \frac{@{3 * P + Q}}{8} = @{(3 * P + Q) / 8}$$
        takeaway: Give mirror-image nodes one unknown before writing the stencil equations.
      - id: cooled-tip-node
        title: The equation at a cooled face
        skill: 4
        kind: chain
        variants:
          - {q: 200, k: 5, A: 20, U: 70}
          - {q: 400, k: 2, A: 25, U: 53}
          - {q: 600, k: 10, A: 30, U: 87}
        let:
          b: 0.2 * k
          Y: (2 * U + b * A + q / 100) / (2 + b)
        prompt: |
          A heated slab obeys $u'' = -@{q}$. At its **right** face, cooling requires $u' = -@{k}(u - @{A})$. The grid has $h = 0.1$, and the node next to that face has $u = @{U}$. Using a ghost node and central differences, what is $u$ on the face?
        number:
          answer: Y
          decimals: 1
          slips:
            - value: (2 * U + b * A) / (2 + b)
              why: That is the result of a one-sided difference, which misses the heat made next to the face.
            - value: (2 * U + b / 2 * A + q / 100) / (2 + b / 2)
              why: That puts the ghost one step from the inner neighbor. They are two steps apart.
        verify: near((U - answer) / 0.1 + q * 0.05, k * (answer - A))
        steps:
          - title: Express the ghost through the cooling condition
            text: |
              At a right end, the ghost $G$ is the inner neighbor plus $2h$ times the slope.
              $$G = @{U} - 0.2 \times @{k}(u - @{A})$$
          - title: Apply the differential equation on the face
            text: |
              The second difference equals $-@{q}h^2$.
              $$@{U} - 2u + G = -@{q / 100}$$
          - title: Eliminate the ghost
            text: |
              Substituting gives $@{2 * U + b * A} - @{2 + b}u = -@{q / 100}$.
              $$u = \frac{@{2 * U + b * A + q / 100}}{@{2 + b}} = @{fix(Y, 1)}$$
        takeaway: A ghost adds one unknown and the boundary condition adds one equation, so the ghost can always be eliminated.
  - id: marching-in-time
    title: Marching in Time
    cards:
      - title: An explicit step for heat
        text: |
          For $u_t = \alpha u_{xx}$, a forward difference in time and a central one in space give
          $$u_i^\text{new} = u_i + r(u_{i-1} - 2u_i + u_{i+1})$$
          $$r = \frac{\alpha\,\Delta t}{\Delta x^2}$$
          Every value on the right is an old one. With $r = 0.25$, a value of 8 between two zeros becomes 4.

          The scheme is stable when the node's own weight, $1 - 2r$, is not negative. That means $r \le 1/2$. Beyond it, a zigzag grows from step to step.
      - title: A wave must not outrun the grid
        text: |
          An explicit three-point scheme passes information only one cell in each step. The **CFL condition** says that the real signal, of speed $c$, must go no farther. Its **Courant number** must satisfy
          $$C = \frac{|c|\,\Delta t}{\Delta x} \le 1$$
          This must hold in every cell, for the fastest signal there. In a moving fluid, that is the flow's speed plus the wave's. At 5 m/s with 1 m cells, the limit is 0.2 s.
    problems:
      - id: acoustic-time-step
        title: A time step for sound in a duct
        skill: 6
        variants:
          - {U: 60, d: 20, C: 0.8}
          - {U: 160, d: 50, C: 0.9}
          - {U: 110, d: 9, C: 0.5}
        prompt: |
          Air flows along a duct at @{U} m/s, and sound travels both ways at 340 m/s relative to the air. An explicit solver has cells @{d} mm long. What is the longest time step that keeps the Courant number at or below @{C}?
        number:
          answer: 1000 * C * d / (340 + U)
          decimals: 1
          unit: μs
          slips:
            - value: 1000 * C * d / 340
              why: That ignores the flow, which carries the downstream wave faster across the grid.
            - value: 1000 * C * d / U
              why: That uses the flow's speed alone. Sound crosses the cells much sooner.
            - value: 1000 * d / (340 + U)
              why: That allows a Courant number of 1.
        verify: near(max(abs([U - 340, U, U + 340])) * answer * 1e-6 / (d / 1000), C)
        steps:
          - title: Find the fastest signal relative to the grid
            text: |
              It is the sound that runs with the flow.
              $$340 + @{U} = @{340 + U}\ \text{m/s}$$
          - title: Find how far it may go in one step
            text: |
              The Courant number is that distance as a fraction of a cell.
              $$@{C} \times @{d} = @{C * d}\ \text{mm}$$
          - title: Time that journey
            text: |
              Any longer step would carry the wave too far.
              $$\frac{@{C * d / 1000}\ \text{m}}{@{340 + U}\ \text{m/s}} = @{1000 * C * d / (340 + U)}\ \mu\text{s}$$
        takeaway: The CFL limit uses the fastest signal as seen from the grid.
      - id: two-heat-steps
        title: Two steps of a cooling hot spot
        skill: 5
        variants:
          - {H: 100, a: 0.4, t: 2}
          - {H: 80, a: 1.2, t: 1}
          - {H: 50, a: 0.8, t: 0.5}
        let:
          r: a * t / 4
          M: H * (1 - 2 * r)
          S: r * H
          Y: M + r * (2 * S - 2 * M)
        prompt: |
          A rod obeys $u_t = \alpha u_{xx}$ with $\alpha = @{a}$ cm²/s. It starts at the temperatures shown, in °C, and its ends stay at 0. The explicit scheme (forward in time, central in space) takes **two** steps of @{t} s. What is the middle temperature then?
        figures:
          - alt: Five nodes are 2 centimeters apart. The middle one is at @{H} degrees, and the others are at 0.
            diagram: |
              line 0,0 8,0 gray
              point 0,0 "0" above
              point 2,0 "0" above blue
              point 4,0 "@{H}" above blue
              point 6,0 "0" above blue
              point 8,0 "0" above
              dim 0,0 2,0 "2 cm" below
        number:
          answer: Y
          decimals: 1
          unit: °C
          slips:
            - value: M
              why: That is the middle temperature after one step.
            - value: M * (1 - 2 * r)
              why: That leaves the neighbors at 0 for the second step, but they warmed during the first.
        verify: 'G = identity(3) + a * t / 2^2 * [[-2, 1, 0], [1, -2, 1], [0, 1, -2]]; near(answer, (G * G * [0, H, 0])[2])'
        steps:
          - title: Find the scheme's weights
            text: |
              Each neighbor has weight $r$, and the node itself $1 - 2r$.
              $$r = \frac{@{a} \times @{t}}{2^2} = @{r}$$
              This is below one half, so the steps are stable.
          - title: Advance all three interior nodes
            text: |
              The middle keeps @{1 - 2 * r} of its @{H}, which is @{M}. Each neighbor receives @{r} of it, which is @{S}.
          - title: Advance the middle again
            text: |
              Its neighbors now give some heat back.
              $$@{1 - 2 * r}(@{M}) + @{r}(@{S} + @{S}) = @{Y}$$
        takeaway: Finish a whole time level before starting the next, since each node needs its neighbors' values from the same time.
      - id: rank-cfl-limits
        title: Which reach of a river limits the step
        skill: 6
        kind: chain
        prompt: |
          In a river model, waves move at $\sqrt{gH}$ relative to the water, where $H$ is the depth and $g = 10$ m/s². Order the reaches by the longest time step that the CFL condition allows in each, shortest first.

          | Reach | Cell (m) | Depth (m) | Flow (m/s) |
          |---|---|---|---|
          | P | 12 | 0.4 | 1 |
          | Q | 33 | 10 | 1 |
          | R | 30 | 2.5 | 1 |
          | S | 14 | 1.6 | 3 |
        order:
          - text: Reach S
            why: Its fast current makes a signal speed of 7 m/s, which crosses a cell in 2 s.
          - text: Reach Q
            why: It has the longest cells, but its deep water carries a signal across one in 3 s.
          - text: Reach P
            why: It has the shortest cells, but its signals move at only 3 m/s and take 4 s.
          - text: Reach R
            why: A signal at 6 m/s takes 5 s to cross 30 m.
        verify: 't(d, H, U) = d / (U + sqrt(10 * H)); t(14, 1.6, 3) < t(33, 10, 1) and t(33, 10, 1) < t(12, 0.4, 1) and t(12, 0.4, 1) < t(30, 2.5, 1)'
        steps:
          - title: Find each reach's fastest signal
            text: |
              The wave speeds in P, Q, R and S are 2, 10, 5 and 4 m/s. Adding the flows gives 3, 11, 6 and 7 m/s downstream.
          - title: Time the crossing of one cell
            text: |
              That time is the reach's limit.
              $$\begin{aligned} t_P &= 12/3 = 4\ \text{s} \\ t_Q &= 33/11 = 3\ \text{s} \\ t_R &= 30/6 = 5\ \text{s} \\ t_S &= 14/7 = 2\ \text{s} \end{aligned}$$
          - title: See what this means for the whole model
            text: |
              A shared time step must satisfy every reach, so S sets it at 2 s, although it has neither the shortest cells nor the fastest signal.
        takeaway: The time step is set by the smallest ratio of cell size to signal speed, not by either alone.
      - id: refined-heat-cost
        title: The cost of a finer grid
        skill: 5
        kind: chain
        variants:
          - {m: 3, t: 2}
          - {m: 4, t: 5}
          - {m: 5, t: 4}
        prompt: |
          An explicit solver for the one-dimensional heat equation uses its largest stable time step, and takes @{t} s to run. The node spacing is now divided by @{m}, and the step is again the largest stable one. If the cost of each node update is fixed, about how long will it take to reach the same final time?
        choice:
          show: '@{commas(it)} s'
          right: {value: t * m^3}
          wrong:
            - value: t * m
              why: That keeps the old time step, which would be unstable on the finer grid.
            - value: t * m^2
              why: That shrinks the time step in proportion to the spacing, as for a wave. Diffusion needs its square.
            - value: t * m^4
              why: That multiplies the number of nodes by @{m^2}, as on a two-dimensional grid.
        verify: 'work(d) = (1 / d) / root(f(s) = 1 - 2 * s, 0, 1) / d^2; near(answer / t, work(0.1 / m) / work(0.1))'
        steps:
          - title: Find how the stable step changes
            text: |
              Keeping $r = 1/2$ makes $\Delta t$ proportional to $\Delta x^2$. The same final time now takes @{m^2} times as many steps.
          - title: Find how each step's work changes
            text: |
              The rod has about @{m} times as many nodes to update.
          - title: Multiply the two effects
            text: |
              The cost follows the cube of the refinement.
              $$@{t} \times @{m^2} \times @{m} = @{t * m^3}\ \text{s}$$
        takeaway: Halving the spacing in an explicit one-dimensional heat solver costs eight times the work.
      - id: plate-step-limit
        title: The step limit on a rectangular grid
        skill: 5
        kind: chain
        variants:
          - {a: 0.8, p: 1, q: 2}
          - {a: 0.5, p: 0.5, q: 1}
          - {a: 0.2, p: 0.25, q: 0.5}
        let:
          K: 2 * a * (1 / p^2 + 1 / q^2)
        prompt: |
          A plate obeys $u_t = \alpha(u_{xx} + u_{yy})$, with $\alpha = @{a}$ cm²/s. It is solved on a large grid with $\Delta x = @{p}$ cm and $\Delta y = @{q}$ cm, by forward differences in time and central ones in space. What is the largest stable time step?
        number:
          answer: 1 / K
          decimals: 3
          unit: s
          slips:
            - value: p^2 / (2 * a)
              why: That is the limit for the $x$ direction alone. A node loses heat in both directions at once.
            - value: p^2 / (4 * a)
              why: That uses the finer spacing in both directions, which is stable but shorter than necessary.
            - value: 2 / K
              why: That counts one neighbor in each direction, but there are two.
        verify: 'z(m, n) = (-1)^(m + n); near(z(2, 2) + a * answer * ((z(1, 2) - 2 * z(2, 2) + z(3, 2)) / p^2 + (z(2, 1) - 2 * z(2, 2) + z(2, 3)) / q^2), -1)'
        steps:
          - title: Find the weight that a node gives its own old value
            text: |
              Each direction's second difference takes away twice its own ratio, $r_x$ or $r_y$. The weight left is
              $$1 - 2\alpha\,\Delta t\left(\frac{1}{\Delta x^2} + \frac{1}{\Delta y^2}\right)$$
          - title: Evaluate the loss for each second of step
            text: |
              The finer direction contributes the most.
              $$2(@{a})(@{1 / p^2} + @{1 / q^2}) = @{K}$$
          - title: Keep the weight from turning negative
            text: |
              While it is not negative, each new value is an average of old ones. Beyond that, a checkerboard pattern grows.
              $$\Delta t = \frac{1}{@{K}} = @{1 / K}\ \text{s}$$
        takeaway: In several dimensions, the ratios for all the directions must add to at most one half.
