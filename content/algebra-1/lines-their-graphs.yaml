skills:
  - Find the slope between two points
  - Find the intercepts of a line in standard form
  - Connect a slope-intercept equation with its graph
  - Write the equation of the line through two points
  - Write equations of parallel and perpendicular lines
  - Say what slope and intercept mean in a real situation
lessons:
  - id: slopes-and-intercepts
    title: Slopes and Intercepts
    cards:
      - title: Slope is rise over run
        text: |
          The **slope** $m$ of a line is how much $y$ changes when $x$ goes up by 1. Between any two of its points, divide the **rise** by the **run**, subtracting in the same order on top and bottom.
          $$m = \frac{y_2 - y_1}{x_2 - x_1}$$
          For $(1, 1)$ and $(5, 4)$,
          $$m = \frac{4 - 1}{5 - 1} = \frac{3}{4}$$
        figures:
          - alt: A line passes through (1, 1) and (5, 4). Between them the run is 4 and the rise is 3.
            plot: |
              x 0..7 "x" step=1
              y 0..5 "y" step=1
              axes height=140
              line 1,1 5,4 extend blue
              line 1,1 5,1 dashed orange
              line 5,1 5,4 dashed orange
              text 3,0.55 "run 4"
              text 5.7,2.5 "rise 3"
              point 1,1
              point 5,4
      - title: Four kinds of slope
        text: |
          Read a line from left to right. If it rises, its slope is **positive**. If it falls, its slope is **negative**.

          A horizontal line has no rise, so its slope is **zero**. A vertical line has no run, and you cannot divide by zero, so its slope is **undefined**.

          A line has the same slope all along its length, so any two of its points give the same result.
      - title: At an intercept, the other letter is zero
        text: |
          The **$x$-intercept** is where a line crosses the $x$-axis, so $y = 0$ there. The **$y$-intercept** is where it crosses the $y$-axis, so $x = 0$ there.

          Both are quick to find from **standard form**, $Ax + By = C$. In $2x - 7y = 14$, putting $y = 0$ leaves $2x = 14$, which gives $(7, 0)$. Putting $x = 0$ leaves $-7y = 14$, which gives $(0, -2)$.
        figures:
          - alt: A line crosses the y-axis at (0, −2) and the x-axis at (7, 0).
            plot: |
              x -2..9 "x" step=1
              y -4..2 "y" step=1
              axes height=130
              line 0,-2 7,0 extend
              point 0,-2 "(0, −2)" below-right
              point 7,0 "(7, 0)" above-left
    problems:
      - id: slope-of-two-points
        title: The slope between two points
        skill: 1
        variants:
          - {a: -2, p: 1, b: 4, q: 5}
          - {a: -1, p: 7, b: 3, q: 1}
          - {a: -3, p: 2, b: 5, q: 12}
        let:
          m: (q - p) / (b - a)
        prompt: |
          What is the slope of the line through $(@{a}, @{p})$ and $(@{b}, @{q})$?
        choice:
          show: '$@{frac(it)}$'
          right: {value: m}
          wrong:
            - value: 1 / m
              why: That is run over rise. The change in $y$ goes on top.
            - value: -m
              why: That subtracts the $y$-values in one order and the $x$-values in the other.
            - value: (q - p) / (b + a)
              why: That takes the run as $@{b} - @{-a}$. Going from $@{a}$ to @{b} crosses zero and covers @{b - a} units.
        verify: near(iterate(f(y) = y + answer, p, b - a), q)
        steps:
          - title: Find the rise
            text: |
              Travel from the left point to the right one, and take the ending height minus the starting height.
              $$@{q} - @{p} = @{q - p}$$
          - title: Find the run in the same order
            text: |
              Take end minus start again. Subtracting a negative adds.
              $$@{b} - (@{a}) = @{b - a}$$
          - title: Divide and reduce
            text: |
              Slope is the rise for each unit of run.
              $$m = \frac{@{q - p}}{@{b - a}} = @{frac(m)}$$
              The sign fits, since the right-hand point is the @{m > 0 ? "higher" : "lower"} one.
        takeaway: Put the change in $y$ over the change in $x$, starting from the same point in both.
      - id: kinds-of-slope
        title: Four directions from one point
        skill: 1
        variants:
          - {a: 3, b: 2}
          - {a: 1, b: -4}
        prompt: |
          A line is drawn through $(@{a}, @{b})$ and each point below. Match the point to the slope of that line.
        match:
          - left: $(@{a - 2}, @{b - 4})$
            right: Positive
            why: The point is lower and to the left, so the line climbs as it goes right.
          - left: $(@{a - 4}, @{b + 2})$
            right: Negative
            why: The point is higher and to the left, so the line drops as it goes right.
          - left: $(@{a - 5}, @{b})$
            right: Zero
            why: Both points have $y = @{b}$, so there is no rise.
          - left: $(@{a}, @{b - 3})$
            right: Undefined
            why: Both points have $x = @{a}$, so the run is zero and cannot be divided by.
        steps:
          - title: Look for a coordinate that does not change
            text: |
              The point $(@{a - 5}, @{b})$ is level with $(@{a}, @{b})$, so that line is horizontal and its slope is zero. The point $(@{a}, @{b - 3})$ is straight below, so that line is vertical and its slope is undefined.
          - title: Work out the slope to the lower point
            text: |
              Reaching $(@{a - 2}, @{b - 4})$ means going down 4 and left 2. Two negative changes make a positive slope.
              $$\frac{-4}{-2} = 2$$
          - title: Work out the slope to the higher point
            text: |
              Reaching $(@{a - 4}, @{b + 2})$ means going up 2 and left 4. The changes have opposite signs.
              $$\frac{2}{-4} = -\frac{1}{2}$$
        takeaway: A rise of zero makes the slope zero, while a run of zero makes it undefined.
      - id: both-intercepts
        title: Where a line crosses the axes
        skill: 2
        variants:
          - {A: 3, B: 4, C: 24}
          - {A: 5, B: 2, C: 20}
          - {A: 2, B: 3, C: -18}
        let:
          u: C / A
          v: -C / B
        prompt: |
          At which two points does this line cross the axes?
          $$@{A}x - @{B}y = @{C}$$
        choice:
          show: '$(@{it[1]}, 0)$ and $(0, @{it[2]})$'
          right: {value: '[u, v]'}
          wrong:
            - value: '[u, -v]'
              why: That divides by @{B} to find $y$, but the coefficient of $y$ is $-@{B}$.
            - value: '[v, u]'
              why: That puts each number on the wrong axis. Setting $y = 0$ gives a value of $x$.
            - value: '[A, -B]'
              why: Those are the coefficients. Each intercept is $@{C}$ divided by a coefficient.
        verify: f(x) = (A * x - C) / B; near(root(f, -50, 50), answer[1]) and near(f(0), answer[2])
        steps:
          - title: Ask what is zero on each axis
            text: |
              A point on the $x$-axis has no height, so its $y$ is 0. A point on the $y$-axis is neither left nor right, so its $x$ is 0.
          - title: Find the crossing on the x-axis
            text: |
              With $y = 0$, the $y$-term vanishes.
              $$@{A}x = @{C} \quad\text{so}\quad x = @{u}$$
              That is the point $(@{u}, 0)$.
          - title: Find the crossing on the y-axis
            text: |
              With $x = 0$, the $x$-term vanishes but the minus sign stays.
              $$-@{B}y = @{C} \quad\text{so}\quad y = @{v}$$
              That is the point $(0, @{v})$.
        takeaway: To find where a line meets one axis, set the other letter to zero.
      - id: missing-coordinate
        title: A missing coordinate
        skill: 1
        kind: chain
        variants:
          - {a: 2, p: 1, q: 7, n: 2, d: 3}
          - {a: 5, p: 9, q: -3, n: -3, d: 4}
          - {a: -3, p: 2, q: 12, n: 5, d: 2}
        let:
          run: (q - p) * d / n
        prompt: |
          The line through $(@{a}, @{p})$ and $(k, @{q})$ has slope $@{frac(n, d)}$. What is $k$?
        number:
          answer: a + run
          slips:
            - value: run
              why: That is the run between the points. It has to be added to the starting $x$ of $@{a}$.
            - value: a + (q - p) * n / d
              why: That multiplies the rise by the slope. Rise is slope times run, so the run is the rise divided by the slope.
        verify: near((q - p) / (answer - a), n / d)
        steps:
          - title: Find the change that you already know
            text: |
              Both heights are given, so the rise is $@{q} - @{p} = @{q - p}$.
          - title: Use the slope to get the run
            text: |
              The slope says that $y$ changes by $@{n}$ whenever $x$ goes up by @{d}. The rise holds $@{q - p} \div @{par(n)} = @{(q - p) / n}$ of those steps, so the run is
              $$@{(q - p) / n} \times @{d} = @{run}$$
          - title: Move that far from the known point
            text: |
              The run starts at $x = @{a}$.
              $$k = @{a} + @{run} = @{a + run}$$
          - title: Check with the slope formula
            text: |
              The two points now give the stated slope.
              $$\frac{@{q} - @{p}}{@{a + run} - @{par(a)}} = @{frac(n, d)}$$
        takeaway: Slope links rise and run, so any two of the three give the other.
      - id: intercept-triangle
        title: The triangle that a line cuts off
        skill: 2
        kind: chain
        variants:
          - {A: 2, B: 3, a: 3, b: 4}
          - {A: 5, B: 2, a: 2, b: 5}
          - {A: 3, B: 4, a: 4, b: 3}
        let:
          C: A * a + B * b
          u: C / A
          v: C / B
        prompt: |
          The line $@{A}x + @{B}y = C$ passes through $(@{a}, @{b})$. Together with the two axes, it encloses a triangle. What is the triangle's area, in square units?
        number:
          answer: u * v / 2
          slips:
            - value: u * v
              why: That is base times height, the area of a rectangle. The triangle is half of it.
            - value: a * b / 2
              why: That uses the given point's coordinates as the base and height. The triangle reaches all the way to the intercepts.
        verify: f(x) = b - A / B * (x - a); near(answer, integrate(f, 0, root(f, 0, 100)))
        steps:
          - title: Complete the equation
            text: |
              A point on the line makes its equation true, so substitute it.
              $$C = @{A}(@{a}) + @{B}(@{b}) = @{C}$$
          - title: Find the corners on the axes
            text: |
              Set $y = 0$ for one corner and $x = 0$ for the other. The third corner is the origin.
              $$@{A}x = @{C} \quad\text{so}\quad x = @{u}$$
              $$@{B}y = @{C} \quad\text{so}\quad y = @{v}$$
            figures:
              - alt: A shaded triangle has corners at the origin, (@{u}, 0) and (0, @{v}). The point (@{a}, @{b}) is on its slanted side.
                plot: |
                  x 0..10 "x" step=1
                  y 0..12 "y" step=2
                  axes height=140
                  line 0,@{v} @{u},0 fill
                  point @{a},@{b} "(@{a}, @{b})" above-right
          - title: Take half of base times height
            text: |
              The axes meet at a right angle, so the two intercepts are the base and the height.
              $$\tfrac12(@{u})(@{v}) = @{u * v / 2}$$
        takeaway: A line's intercepts measure how far it reaches along each axis.
  - id: equations-of-lines
    title: Equations of Lines
    cards:
      - title: Slope-intercept form
        text: |
          In $y = mx + b$, the number $m$ is the slope and $b$ is the $y$-intercept. To draw the line, start at $b$ on the $y$-axis and follow the slope.

          For $y = -\tfrac14 x + 3$, start at $(0, 3)$, then go right 4 and down 1. To read an equation from a graph, reverse this. Measure with the numbers on the axes, since a grid square is not always one unit.
        figures:
          - alt: A line passes through (0, 3) and (4, 2).
            plot: |
              x -1..7 "x" step=1
              y 0..5 "y" step=1
              axes height=130
              fn -x/4 + 3 blue
              line 0,3 4,3 4,2 dashed orange
              text 2,3.45 "right 4"
              text 5,2.55 "down 1"
              point 0,3
              point 4,2
      - title: From two points to an equation
        text: |
          Find the slope first, then use either point to find $b$. For $(2, 3)$ and $(4, 13)$,
          $$m = \frac{13 - 3}{4 - 2} = 5$$
          So the line is $y = 5x + b$. The point $(2, 3)$ has to make this true.
          $$\begin{aligned} 3 &= 5(2) + b \\ b &= -7 \end{aligned}$$
          The equation is $y = 5x - 7$. Check it with the point that you did not use: $5(4) - 7 = 13$.
      - title: An equation knows every point
        text: |
          A point lies on a line exactly when its coordinates make the equation true. So once you have the equation, you can find points far beyond your graph.

          Where does $y = 5x - 7$ cross the $x$-axis? The height there is zero, so $0 = 5x - 7$. Adding 7 and dividing by 5 gives $x = 1.4$.
    problems:
      - id: equation-from-graph
        title: Reading an equation from a graph
        skill: 3
        variants:
          - {b: -2, u: 3}
          - {b: 3, u: 2}
          - {b: 2, u: -4}
        let:
          m: -b / u
          run: abs(u)
        prompt: |
          Which equation describes this line?
        figures:
          - alt: A line passes through the marked points (0, @{b}) and (@{u}, 0).
            plot: |
              x -5..5 "x" step=1
              y -5..5 "y" step=1
              line 0,@{b} @{u},0 extend
              point 0,@{b}
              point @{u},0
        choice:
          show: '$y = @{poly([frac(it[1]), it[2]])}$'
          right: {value: '[m, b]'}
          wrong:
            - value: '[1 / m, b]'
              why: That puts the run over the rise. The vertical change belongs on top.
            - value: '[-m, b]'
              why: 'That slope has the wrong sign. From left to right, this line @{m > 0 ? "rises" : "falls"}.'
            - value: '[m, u]'
              why: That uses the crossing on the $x$-axis as the constant. The constant is the crossing on the $y$-axis.
        verify: near(answer[2], b) and abs(answer[1] * u + answer[2]) < 1e-9
        steps:
          - title: Find where the line meets the y-axis
            text: |
              It crosses at $(0, @{b})$, so in $y = mx + b$ the constant is $b = @{b}$.
          - title: Count from the left dot to the right dot
            text: |
              The trip goes right @{run} and @{m > 0 ? "up" : "down"} @{abs(b)}. Rise over run makes the slope $@{frac(m)}$.
          - title: Put the two numbers in their places
            text: |
              The slope multiplies $x$, and the intercept stands alone.
              $$y = @{poly([frac(m), b])}$$
              At $x = @{u}$ this gives $@{-b} @{signed(b)} = 0$, which matches the other dot.
        takeaway: Read the constant from the $y$-axis, and the slope from any two grid points.
      - id: four-lines
        title: Four lines on one grid
        skill: 3
        prompt: |
          Match each line to its equation.
        figures:
          - alt: P passes through (0, 2) and (1, 4). Q passes through (0, 2) and (2, 3). R passes through (0, −2) and (1, 0). S passes through (0, −2) and (2, −3).
            plot: |
              x -6..6 "x" step=2
              y -6..6 "y" step=2
              fn 2*x + 2 "P" at=-3.2 left
              fn x/2 + 2 "Q" at=5.2 below
              fn 2*x - 2 "R" at=1.8 right
              fn -x/2 - 2 "S" at=4.5 above
        match:
          - left: Line P
            right: $y = 2x + 2$
            why: It crosses the $y$-axis at 2 and climbs 2 for each unit to the right.
          - left: Line Q
            right: $y = \tfrac12 x + 2$
            why: It crosses the $y$-axis at 2 and needs two units to climb 1.
          - left: Line R
            right: $y = 2x - 2$
            why: It is as steep as P, but crosses the $y$-axis at $-2$.
          - left: Line S
            right: $y = -\tfrac12 x - 2$
            why: It is the only line that falls, so it has the only negative slope.
        steps:
          - title: Sort the lines by where they cross the y-axis
            text: |
              P and Q cross at 2, so their equations end in $+2$. R and S cross at $-2$.
          - title: Separate the lower pair by direction
            text: |
              R rises to the right and S falls. So R has the slope 2 and S has the slope $-\tfrac12$.
          - title: Separate the upper pair by steepness
            text: |
              From $x = 0$ to $x = 2$, P climbs 4 while Q climbs only 1. Their slopes are $4 \div 2 = 2$ and $\tfrac12$.
        takeaway: The intercept, the sign of the slope and its size each narrow down which line an equation draws.
      - id: through-two-points
        title: The line through two points
        skill: 4
        variants:
          - {a: 2, p: 1, c: 5, q: 10}
          - {a: 3, p: 4, c: 7, q: -4}
          - {a: -2, p: -3, c: 1, q: 9}
        let:
          m: (q - p) / (c - a)
          b: p - m * a
        prompt: |
          Which line passes through both $(@{a}, @{p})$ and $(@{c}, @{q})$?
        choice:
          show: '$y = @{poly(it)}$'
          right: {value: '[m, b]'}
          wrong:
            - value: '[m, p]'
              why: That uses the height $@{p}$ as the intercept, but that point is at $x = @{a}$, not on the $y$-axis.
            - value: '[m, p + m * a]'
              why: That solves $@{p} = @{m * a} + b$ by moving the $@{m * a}$ without changing its sign.
            - value: '[-m, p + m * a]'
              why: That subtracts the coordinates in opposite orders, so the slope has the wrong sign. The line misses $(@{c}, @{q})$.
        verify: answer[1] * a + answer[2] == p and answer[1] * c + answer[2] == q
        steps:
          - title: Get the slope from the points
            text: |
              Neither point is on the $y$-axis, so the intercept has to wait until the slope is known.
              $$m = \frac{@{q} - @{par(p)}}{@{c} - @{par(a)}} = \frac{@{q - p}}{@{c - a}} = @{m}$$
          - title: Use one point to find the intercept
            text: |
              The line is $y = @{m}x + b$, and $(@{a}, @{p})$ must make that true.
              $$\begin{aligned} @{p} &= @{m}(@{a}) + b \\ b &= @{p} @{signed(-m * a)} = @{b} \end{aligned}$$
          - title: Test the equation on the other point
            text: |
              The line $y = @{poly([m, b])}$ should have height $@{q}$ at $x = @{c}$, and it does.
              $$@{m}(@{c}) @{signed(b)} = @{q}$$
        takeaway: Two points give the slope, either one gives the intercept, and the other checks the result.
      - id: scaled-axes
        title: A graph with two different scales
        skill: 3
        kind: chain
        variants:
          - {b: 10, u: 4, v: 40, t: 20}
          - {b: 20, u: 8, v: 50, t: 24}
          - {b: 30, u: 8, v: 50, t: 30}
        let:
          m: (v - b) / u
        prompt: |
          This line continues beyond the grid. What is its value of $y$ when $x = @{t}$?
        figures:
          - alt: The x-axis is marked in twos and the y-axis in tens. A line passes through (0, @{b}) and (@{u}, @{v}).
            plot: |
              x 0..12 "x" step=2
              y 0..60 "y" step=10
              line 0,@{b} @{u},@{v} extend
              point 0,@{b}
              point @{u},@{v}
        number:
          answer: m * t + b
          slips:
            - value: m / 5 * t + b
              why: That finds the slope by counting squares. Each square is 10 units tall but only 2 units wide.
            - value: m * t
              why: That is only the climb from $x = 0$. The line starts at a height of @{b}.
            - value: v / u * t
              why: That scales up the point $(@{u}, @{v})$, which works only for a line through the origin.
        verify: near((answer - v) / (t - u), (answer - b) / t)
        steps:
          - title: Read two points from the axis numbers
            text: |
              The grid counts by 2 across and by 10 up. The dots are at $(0, @{b})$ and $(@{u}, @{v})$.
          - title: Write the equation of the line
            text: |
              The dot on the $y$-axis gives the intercept, @{b}. The slope comes from the coordinates, not from the squares.
              $$m = \frac{@{v} - @{b}}{@{u} - 0} = @{m}$$
              $$y = @{m}x + @{b}$$
          - title: Follow the equation past the grid
            text: |
              It holds for every point of the line, drawn or not.
              $$y = @{m} \times @{t} + @{b} = @{m * t + b}$$
        takeaway: Counting squares gives the slope only when both axes use the same scale.
      - id: crossing-from-two-points
        title: From two points to the x-axis
        skill: 4
        kind: chain
        variants:
          - {a: 2, p: 9, c: 6, q: 7}
          - {a: 4, p: 9, c: 8, q: 15}
          - {a: -2, p: 20, c: 2, q: 10}
        let:
          m: (q - p) / (c - a)
          b: p - m * a
        prompt: |
          A line passes through $(@{a}, @{p})$ and $(@{c}, @{q})$. At what value of $x$ does it cross the **$x$-axis**?
        number:
          answer: -b / m
          slips:
            - value: b
              why: That is where it crosses the $y$-axis. On the $x$-axis, it is $y$ that equals zero.
            - value: b / m
              why: That moves the @{b} across the equals sign without changing its sign.
            - value: -p / m
              why: That takes @{p} as the $y$-intercept, but the line has that height at $x = @{a}$.
        verify: near((0 - p) * (answer - c), (0 - q) * (answer - a))
        steps:
          - title: Find how fast the height changes
            text: |
              The crossing will come from the line's equation, and that starts with its slope.
              $$m = \frac{@{q} - @{p}}{@{c} - @{par(a)}} = @{m}$$
          - title: Complete the equation
            text: |
              Put $(@{a}, @{p})$ into $y = @{m}x + b$.
              $$\begin{aligned} @{p} &= @{m} \times @{par(a)} + b \\ b &= @{p} @{signed(-m * a)} = @{b} \end{aligned}$$
          - title: Set the height to zero
            text: |
              Every point of the $x$-axis has $y = 0$. Subtract @{b}, then divide by the slope.
              $$\begin{aligned} @{m}x + @{b} &= 0 \\ @{m}x &= -@{b} \\ x &= @{-b / m} \end{aligned}$$
        takeaway: The constant in $y = mx + b$ is only the $y$-intercept; the $x$-intercept takes one more equation.
  - id: related-lines-and-models
    title: Related Lines and Real Models
    cards:
      - title: Parallel and perpendicular slopes
        text: |
          **Parallel** lines never meet, because they have the same slope and different intercepts.

          **Perpendicular** lines meet at a right angle. A quarter turn changes "right 3, up 1" into "left 1, up 3", so a slope of $\tfrac13$ becomes $-3$. For any slanted line, flip the fraction **and** change its sign. This is the **negative reciprocal**, and the two slopes multiply to $-1$. A horizontal line is perpendicular to a vertical one.
        figures:
          - alt: A line of slope one third and a line of slope −3 cross at a right angle at (2, 1).
            plot: |
              x 0..8 "x" step=1
              y 0..5 "y" step=1
              axes equal
              line 2,1 5,2 extend "slope 1/3" at=6.3 below-right
              line 2,1 1,4 extend "slope −3" at=1 right
              rightangle 5,2 2,1 1,4
      - title: Take the slope, then fit the point
        text: |
          Find the line through $(2, 9)$ that is parallel to $5x + y = 4$.

          The slope shows only when $y$ is alone, so rewrite the given line as $y = -5x + 4$. The new line is $y = -5x + b$, and the point decides $b$.
          $$\begin{aligned} 9 &= -5(2) + b \\ b &= 19 \end{aligned}$$
          The answer is $y = -5x + 19$. For a perpendicular line, do the same with the slope $\tfrac15$.
      - title: A rate and a starting value
        text: |
          In a real situation, the **slope** is a rate: output units for each input unit. The **vertical intercept** is the output when the input is zero.

          A candle's height in centimeters after $t$ hours is $h = 24 - 3t$. The intercept says that it starts 24 cm tall, and the slope says that it loses 3 cm each hour. The **horizontal intercept** is where the output reaches zero: the candle is gone after 8 hours.
    problems:
      - id: meaning-of-slope
        title: What a number in a model means
        skill: 6
        variants:
          - {b: 900, m: 45}
          - {b: 720, m: 30}
        prompt: |
          After $t$ weeks, Jo owes $D$ dollars on a laptop, where
          $$D = @{b} - @{m}t$$
          What does the slope of this line tell you?
        choice:
          right: The debt drops by \$@{m} each week
          wrong:
            - text: The debt is paid off after @{m} weeks
              why: The @{m} is in dollars per week, not weeks. Paying off the debt takes @{b / m} weeks.
            - text: The debt was \$@{b} at the start
              why: That is true, but it is what the intercept tells you. The slope is the number that multiplies $t$.
            - text: The debt grows by \$@{m} each week
              why: That overlooks the minus sign, which is part of the slope.
        steps:
          - title: Pick out the slope
            text: |
              The slope multiplies the input, wherever it is written. Reordering gives $D = -@{m}t + @{b}$, so the slope is $-@{m}$.
          - title: Give it units
            text: |
              Slope is the change in $D$ over the change in $t$, so it is in dollars per week. The minus sign means that $D$ goes down.
          - title: Watch one week go by
            text: |
              Jo owes \$@{b} at $t = 0$ and \$@{b - m} at $t = 1$, which is \$@{m} less.
        takeaway: A slope is the change in the output for each unit of input, and its sign gives the direction.
      - id: parallel-through-point
        title: A parallel line through a point
        skill: 5
        variants:
          - {m: 3, c: 4, a: 3, p: 2}
          - {m: -2, c: 5, a: 4, p: 1}
          - {m: 4, c: -3, a: -4, p: -6}
        let:
          b: p - m * a
        prompt: |
          Which line is parallel to $y = @{poly([m, c])}$ and passes through $(@{a}, @{p})$?
        choice:
          show: '$y = @{poly([frac(it[1]), it[2]])}$'
          right: {value: '[m, b]'}
          wrong:
            - value: '[m, p]'
              why: That line is parallel, but it has height $@{p}$ at $x = 0$ and not at $x = @{a}$.
            - value: '[-1 / m, p + a / m]'
              why: That uses the negative reciprocal of the slope, which makes a perpendicular line.
            - value: '[m, a - m * p]'
              why: That puts $@{p}$ in for $x$ and $@{a}$ in for $y$. A point lists $x$ first.
        verify: f(x) = answer[1] * x + answer[2]; g(x) = m * x + c; near(f(a), p) and near(f(0) - g(0), f(9) - g(9))
        steps:
          - title: Decide what the two lines share
            text: |
              Parallel lines are equally steep, so the slope $@{m}$ carries over. The intercept does not.
              $$y = @{m}x + b$$
          - title: Make the line pass through the point
            text: |
              Put in $x = @{a}$ and $y = @{p}$, and solve for $b$.
              $$\begin{aligned} @{p} &= @{m}(@{a}) + b \\ b &= @{p} @{signed(-m * a)} = @{b} \end{aligned}$$
          - title: Compare the two lines
            text: |
              The new line is $y = @{poly([m, b])}$. It stays @{abs(b - c)} units @{b > c ? "above" : "below"} the given one at every $x$, so they never meet.
        takeaway: A parallel line keeps the slope and gets a new intercept from its point.
      - id: fundraiser-line
        title: The parts of a spending line
        skill: 6
        kind: chain
        variants:
          - {A: 12, B: 3, C: 60}
          - {A: 10, B: 2, C: 80}
          - {A: 9, B: 3, C: 72}
        prompt: |
          A club will spend exactly \$@{C} on $x$ pizzas and $y$ bottles of juice, so
          $$@{A}x + @{B}y = @{C}$$
          What does the slope of this line say about buying **one more pizza**?
        choice:
          show: It means @{abs(it)} fewer bottles
          right: {value: -A / B}
          wrong:
            - value: -A
              why: A pizza uses up @{A} dollars, not @{A} bottles. Each bottle given up frees \$@{B}.
            - value: A / B
              text: It means @{A / B} extra bottles
              why: That loses the minus sign in solving for $y$. With a fixed total, more pizza means less juice.
            - value: -C / B
              why: The @{C / B} is the $y$-intercept, the number of bottles when no pizza is bought.
        verify: near(A * 1 + B * (C / B + answer), C)
        steps:
          - title: Rewrite the equation so that the slope shows
            text: |
              Subtract $@{A}x$ from both sides, then divide every term by @{B}.
              $$\begin{aligned} @{B}y &= -@{A}x + @{C} \\ y &= @{poly([-A / B, C / B])} \end{aligned}$$
          - title: Read the slope with its units
            text: |
              Since $y$ counts bottles and $x$ counts pizzas, the slope is $@{-A / B}$ bottles per pizza.
          - title: Check it with the prices
            text: |
              A pizza costs \$@{A}. Giving up @{A / B} bottles saves $@{A / B} \times \$@{B} = \$@{A}$, which pays for it exactly.
        takeaway: When two amounts share a fixed total, the slope is the rate at which one is traded for the other.
      - id: call-out-fee
        title: A fixed fee hidden in two bills
        skill: 6
        kind: chain
        variants:
          - {a: 2, p: 215, c: 5, q: 440}
          - {a: 3, p: 290, c: 5, q: 430}
          - {a: 2, p: 225, c: 4, q: 395}
        let:
          m: (q - p) / (c - a)
          b: p - m * a
        prompt: |
          A plumber charges a fixed fee for coming out, plus a steady rate for each hour. The graph shows two of her bills. What is the fixed fee?
        figures:
          - alt: One point shows @{p} dollars for @{a} hours, and another shows @{q} dollars for @{c} hours.
            plot: |
              x 0..6 "Time (h)" step=1
              y 0..500 "Bill (dollars)" step=100
              line @{a},@{p} @{c},@{q}
              point @{a},@{p} "(@{a}, @{p})" below-right
              point @{c},@{q} "(@{c}, @{q})" above-left
        number:
          answer: b
          unit: $
          slips:
            - value: m
              why: That is the slope, her rate for each hour. The fixed fee is the bill at zero hours.
            - value: p - m
              why: That takes only one hour's work off the \$@{p} bill, which covers @{a} hours.
        verify: near((p - answer) / a, (q - answer) / c)
        steps:
          - title: Compare the bills to find the hourly rate
            text: |
              Both bills include the same fee, so their difference is all labor. That rate is the slope, in dollars per hour.
              $$m = \frac{@{q} - @{p}}{@{c} - @{a}} = @{m}$$
          - title: Follow the line back to zero hours
            text: |
              The fee is the vertical intercept. Take @{a} hours of labor off the smaller bill.
              $$@{p} - @{a}(@{m}) = @{b}$$
          - title: Rebuild the larger bill
            text: |
              A \$@{b} fee and @{c} hours at \$@{m} come to the right total.
              $$@{b} + @{c}(@{m}) = @{q}$$
        takeaway: A fixed charge is the intercept of a cost line, and the charge for each unit is its slope.
      - id: perpendicular-to-standard
        title: A perpendicular line through a point
        skill: 5
        kind: chain
        variants:
          - {A: 2, B: 3, C: 12, a: 6, p: 1}
          - {A: 5, B: 2, C: 8, a: 10, p: 7}
          - {A: 3, B: 4, C: 20, a: 12, p: 5}
        let:
          m: B / A
          b: p - B * a / A
        prompt: |
          Which line passes through $(@{a}, @{p})$ and is perpendicular to this one?
          $$@{A}x + @{B}y = @{C}$$
        choice:
          show: '$y = @{poly([frac(it[1]), it[2]])}$'
          right: {value: '[m, b]'}
          wrong:
            - value: '[-m, p + B * a / A]'
              why: That flips the given slope, $@{frac(-A, B)}$, but does not change its sign.
            - value: '[A / B, p - A * a / B]'
              why: That changes the sign of the given slope, $@{frac(-A, B)}$, but does not flip it.
            - value: '[-A / B, p + A * a / B]'
              why: That has the same slope as the given line, so it is parallel to it.
        verify: near(answer[1] * a + answer[2], p) and abs(dot([1, answer[1]], [C / A, -C / B])) < 1e-9
        steps:
          - title: Find the slope of the given line
            text: |
              Get $y$ alone by subtracting $@{A}x$ and dividing by @{B}.
              $$y = @{poly([frac(-A, B), C / B])}$$
          - title: Turn that slope through a right angle
            text: |
              Flip it and change its sign to get $@{frac(B, A)}$. The product of the slopes confirms it.
              $$@{frac(-A, B)} \times @{frac(B, A)} = -1$$
          - title: Fit the new line to the point
            text: |
              Put $x = @{a}$ and $y = @{p}$ into $y = @{frac(B, A)}x + b$.
              $$\begin{aligned} @{p} &= @{frac(B, A)} \times @{a} + b \\ b &= @{p} - @{B * a / A} = @{b} \end{aligned}$$
              So the line is $y = @{poly([frac(B, A), b])}$.
        takeaway: Solve for $y$ to see a slope, then both flip it and change its sign for a perpendicular.
      - id: right-angle-corner
        title: Completing a right angle
        skill: 5
        kind: chain
        variants:
          - {a: 1, p: 1, b: 4, q: 3}
          - {a: 4, p: 1, b: 6, q: 5}
          - {a: 2, p: 1, b: 3, q: 4}
        let:
          m: (q - p) / (b - a)
          K: q + b * (b - a) / (q - p)
        prompt: |
          Triangle $ABC$ has a right angle at $B$. Two corners are $A(@{a}, @{p})$ and $B(@{b}, @{q})$, and $C$ lies on the $y$-axis. What is the $y$-coordinate of $C$?
        figures:
          - alt: Side AB rises to the right. Side BC leaves B at a right angle and rises to the left, meeting the y-axis at C.
            diagram: |
              height 250
              arrow -1,0 @{b + 2},0 "x" gray thin tip
              arrow 0,-0.5 0,@{K + 1.5} "y" gray thin tip
              point A @{a},@{p}
              point B @{b},@{q} right
              point C 0,@{K} left
              polygon A B C fill blue
              rightangle A B C
        number:
          answer: K
          slips:
            - value: q - b / m
              why: That flips the slope of $AB$ without changing its sign, so both sides would rise to the right.
            - value: q + m * b
              why: That changes the sign of the slope of $AB$ without flipping it.
            - value: p + a / m
              why: That draws the perpendicular through $A$. The right angle is at $B$.
        verify: near((b - a)^2 + (q - p)^2 + b^2 + (answer - q)^2, a^2 + (answer - p)^2)
        steps:
          - title: Find the slope of the side that you know
            text: |
              Side $AB$ is one arm of the right angle.
              $$\frac{@{q} - @{p}}{@{b} - @{a}} = @{frac(m)}$$
          - title: Get the slope of the other arm
            text: |
              Side $BC$ is perpendicular to $AB$, so its slope is the negative reciprocal. It lies on the line
              $$y = @{frac(-1 / m)}x + b$$
          - title: Find where that line meets the y-axis
            text: |
              The corner $C$ is the line's $y$-intercept. The line passes through $B$, so substitute that point.
              $$\begin{aligned} @{q} &= @{frac(-1 / m)} \times @{b} + b \\ b &= @{q} + @{K - q} = @{K} \end{aligned}$$
        takeaway: A right angle between two slanted sides means that their slopes are negative reciprocals.
