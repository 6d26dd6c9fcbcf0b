skills:
  - Solve a linear system by graph, substitution or elimination
  - Turn a story into two equations and solve them
  - Choose coefficients so that a system has no solution or infinitely many
  - Solve a linear inequality in one variable
  - Write a limit as an inequality and find the most that it allows
  - Decide which points satisfy linear inequalities in two variables
lessons:
  - id: solving-systems
    title: Systems and Their Solutions
    cards:
      - title: Remove one variable
        text: |
          A solution of a system satisfies both equations, so it is where their graphs cross. If one variable stands alone, **substitute** it. Otherwise scale the equations until a variable cancels when you add or subtract.
          $$\begin{aligned} 2x + 3y &= 19 \\ 4x - y &= 3 \end{aligned}$$
          Tripling the second equation gives $12x - 3y = 9$. Adding the first gives $14x = 28$, so $x = 2$ and $y = 5$.

          If the question asks for a combination such as $x + y$, first try simply adding or subtracting the equations.
      - title: Parallel lines or the same line
        text: |
          Put both equations in the form $Ax + By = C$. If one left side is a multiple of the other, the slopes are equal.

          When the constant follows the same multiple, the equations are one line, with **infinitely many** solutions. When it does not, the lines are parallel, with **no** solution.

          Take $x + 4y = 5$. It is the same line as $3x + 12y = 15$, and parallel to $3x + 12y = 7$.
      - title: Describing infinitely many solutions
        text: |
          Infinitely many solutions does not mean that every point works. Only the points of the shared line do.

          To describe them all, choose one coordinate freely and solve for the other. On $x + 4y = 5$, let $y = t$. Then $x = 5 - 4t$, so every solution has the form $(5 - 4t, t)$. To test such a form, substitute it: $t$ should cancel completely.
    problems:
      - id: one-drawn-one-written
        title: One line drawn and one written
        skill: 1
        variants:
          - {m: 2, b: -3, A: 3, B: 2, C: 36}
          - {m: -2, b: 4, A: 7, B: 2, C: 23}
          - {m: 3, b: -2, A: 2, B: 3, C: 38}
        let:
          X: (C - B * b) / (A + B * m)
          Y: m * X + b
        prompt: |
          A system consists of the equation $@{A}x + @{B}y = @{C}$ and the equation of the line shown. What is the solution $(x, y)$ to the system?
        figures:
          - alt: A line passes through the marked points (0, @{b}) and (2, @{b + 2 * m}).
            plot: |
              x -5..5 "x" step=1
              y -5..5 "y" step=1
              line 0,@{b} 2,@{b + 2 * m} extend
              point 0,@{b}
              point 2,@{b + 2 * m}
        choice:
          show: '$(@{frac(it[1])}, @{frac(it[2])})$'
          right: {value: '[X, Y]'}
          wrong:
            - value: '[Y, X]'
              why: That has the right numbers in the wrong order. The value of $x$ comes first.
            - value: '[2, b + 2 * m]'
              why: That point is on the line shown, but it does not satisfy $@{A}x + @{B}y = @{C}$.
            - value: '[X, m * X]'
              why: That finds $y$ from the slope alone and leaves out the intercept $@{b}$.
        verify: near(A * answer[1] + B * answer[2], C) and near(answer[2] - b, m * answer[1])
        steps:
          - title: Write the equation of the drawn line
            text: |
              It crosses the $y$-axis at $@{b}$, and $y$ changes by $@{2 * m}$ over a run of 2.
              $$y = @{poly([m, b])}$$
          - title: Substitute into the other equation
            text: |
              At the solution both equations have the same $y$.
              $$\begin{aligned} @{A}x + @{B}(@{poly([m, b])}) &= @{C} \\ @{poly([A + B * m, B * b])} &= @{C} \\ x &= @{X} \end{aligned}$$
          - title: Find the other coordinate
            text: |
              The drawn line gives it directly.
              $$y = @{m}(@{X}) @{signed(b)} = @{Y}$$
        takeaway: Turn a graph into an equation when the crossing point cannot be read from the grid.
      - id: sum-without-solving
        title: A combination of the two unknowns
        skill: 1
        variants:
          - {a: 7, b: 4, c: 41, d: 14, k: 3}
          - {a: 9, b: 5, c: 61, d: 37, k: 4}
          - {a: 8, b: 3, c: 52, d: 47, k: 2}
        let:
          s: (c + d) / (a + b)
        prompt: |
          $$\begin{aligned} @{a}x + @{b}y &= @{c} \\ @{b}x + @{a}y &= @{d} \end{aligned}$$
          The solution to the given system is $(x, y)$. What is the value of $@{k}x + @{k}y$?
        choice:
          show: '$@{it}$'
          right: {value: k * s}
          wrong:
            - value: s
              why: That is $x + y$, which must still be multiplied by @{k}.
            - value: c + d
              why: That is $@{a + b}x + @{a + b}y$, the sum of the equations before any scaling.
            - value: k * (c - d) / (a - b)
              why: That subtracts the equations, which leads to $@{k}x - @{k}y$.
        verify: near(answer, k * sum(inv([[a, b], [b, a]]) * [c, d]))
        steps:
          - title: Look for a move that balances the coefficients
            text: |
              The target gives $x$ and $y$ the same coefficient. The equations have @{a} and @{b} swapped, so their sum does too.
              $$@{a + b}x + @{a + b}y = @{c + d}$$
          - title: Reduce to one of each variable
            text: |
              Both terms share the factor @{a + b}.
              $$x + y = \frac{@{c + d}}{@{a + b}} = @{s}$$
          - title: Build the expression that is wanted
            text: |
              It is @{k} copies of $x + y$, so neither variable is needed alone.
              $$@{k}(x + y) = @{k}(@{s}) = @{k * s}$$
        takeaway: When a question asks for a combination of x and y, try adding or subtracting the equations first.
      - id: system-with-fractions
        title: A system with fractional coefficients
        skill: 1
        variants:
          - {a: 2, b: 3, c: 7, p: 5, q: 4, r: 4}
          - {a: 3, b: 4, c: 5, p: 7, q: 6, r: 15}
          - {a: 2, b: 5, c: 4, p: 3, q: 4, r: -28}
        let:
          X: (2 * a * b * c + r) / (2 * b + p)
          Y: (a * b * c - b * X) / a
        prompt: |
          $$\begin{aligned} \frac{x}{@{a}} + \frac{y}{@{b}} &= @{c} \\ @{p}x - @{q}y &= @{r} \end{aligned}$$
          The solution to the given system is $(x, y)$. What is the value of $y$?
        number:
          answer: Y
          slips:
            - value: X
              why: That is the value of $x$. Substitute it back to get $y$.
        verify: near((r + q * answer) / p / a + answer / b, c)
        steps:
          - title: Rewrite the first equation with whole numbers
            text: |
              Multiply both of its sides by @{a * b}.
              $$@{b}x + @{a}y = @{a * b * c}$$
          - title: Make the y-terms opposites and add
            text: |
              Doubling that equation gives $@{q}y$, which cancels the $-@{q}y$ in the other one.
              $$\begin{aligned} @{2 * b}x + @{q}y &= @{2 * a * b * c} \\ @{p}x - @{q}y &= @{r} \end{aligned}$$
              The sum is $@{2 * b + p}x = @{2 * a * b * c + r}$, so $x = @{X}$.
          - title: Substitute back for y
            text: |
              Use the equation without fractions.
              $$\begin{aligned} @{b * X} + @{a}y &= @{a * b * c} \\ @{a}y &= @{a * Y} \\ y &= @{Y} \end{aligned}$$
        takeaway: Clear the fractions first, then eliminate whichever variable is easier, even if it is the one you want.
      - id: same-line-two-constants
        title: Two constants in a dependent system
        skill: 3
        variants:
          - {A: 6, B: 10, C: 14, D: 15}
          - {A: 12, B: 8, C: 20, D: 6}
          - {A: 9, B: 6, C: 15, D: 10}
        let:
          k: -D / B
        prompt: |
          $$\begin{aligned} @{A}x - @{B}y &= @{C} \\ ax + @{D}y &= b \end{aligned}$$
          In the given system, $a$ and $b$ are constants. The system has infinitely many solutions. What is the value of $a + b$?
        number:
          answer: k * (A + C)
          slips:
            - value: -k * (A + C)
              why: That uses a positive multiplier, but turning $-@{B}y$ into $+@{D}y$ takes a negative one.
            - value: k * A + C
              why: That scales the $x$-term but leaves the constant at @{C}, which makes the lines parallel.
        verify: Y(x) = (A * x - C) / B; v = inv([[0, -1], [1, -1]]) * [-D * Y(0), -D * Y(1)]; near(answer, sum(v))
        steps:
          - title: Find the multiplier from the pair you know
            text: |
              The equations describe one line, so the second is a multiple of the first. Only the $y$-coefficients are both known.
              $$\frac{@{D}}{-@{B}} = @{frac(k)}$$
          - title: Scale the other two numbers
            text: |
              The same multiplier must act on the $x$-term and on the constant.
              $$a = @{frac(k)} \cdot @{A} = @{k * A}$$
              $$b = @{frac(k)} \cdot @{C} = @{k * C}$$
          - title: Combine the constants
            text: |
              Both are negative, so their sum is too.
              $$a + b = @{k * A} @{signed(k * C)} = @{k * (A + C)}$$
        takeaway: Two equations give the same line only when one multiplier, sign included, links all three pairs of numbers.
      - id: every-solution-at-once
        title: A formula for all the solutions
        skill: 3
        kind: chain
        variants:
          - {A: 3, B: 4, p: 2, q: 1, k: 3}
          - {A: 5, B: 2, p: 1, q: 3, k: 4}
          - {A: 2, B: 7, p: 4, q: 1, k: 5}
        let:
          C: A * p + B * q
        prompt: |
          $$\begin{aligned} @{A}x + @{B}y &= @{C} \\ @{k * B}y &= @{k * C} - @{k * A}x \end{aligned}$$
          Which point is a solution to the given system for every real number $t$?
        choice:
          show: '$(@{p} @{term(it[1], "t")},\ @{q} @{term(it[2], "t")})$'
          right: {value: '[B, -A]'}
          wrong:
            - value: '[A, -B]'
              why: That swaps the run and the rise. It moves along a slope of $@{frac(-B, A)}$, not $@{frac(-A, B)}$.
            - value: '[B, A]'
              why: That lets both coordinates grow together, so $@{A}x + @{B}y$ cannot stay at @{C}.
            - value: '[A, B]'
              why: That copies the coefficients as the steps in $x$ and $y$, which moves at a right angle to the line.
        verify: X = p + 2 * answer[1]; Y = q + 2 * answer[2]; near(A * X + B * Y, A * p + B * q)
        steps:
          - title: Compare the two equations
            text: |
              Add $@{k * A}x$ to both sides of the second and divide by @{k}. It becomes $@{A}x + @{B}y = @{C}$, so the solutions are all the points of that one line.
          - title: Find how to move along the line
            text: |
              At $t = 0$ every option is $(@{p}, @{q})$, which is on the line. The slope is $@{frac(-A, B)}$, so to stay on it, $y$ must fall by @{A} each time $x$ rises by @{B}.
          - title: Substitute to see whether t cancels
            text: |
              Put $x = @{p} + @{B}t$ and $y = @{q} - @{A}t$ into the left side.
              $$\begin{aligned} &@{A}(@{p} + @{B}t) + @{B}(@{q} - @{A}t) \\ &= @{A * p} + @{A * B}t + @{B * q} - @{A * B}t \\ &= @{C} \end{aligned}$$
        takeaway: A point written with a parameter is always on a line only if the parameter cancels when you substitute.
      - id: scrambled-no-solution
        title: A system with its terms out of place
        skill: 3
        kind: chain
        variants:
          - {a: 9, b: 4, c: 3, d: 5, n: 3, r: 2}
          - {a: 7, b: 6, c: 2, d: 1, n: 4, r: 3}
          - {a: 11, b: 3, c: 4, d: 8, n: 2, r: 5}
        let:
          A: a - c
        prompt: |
          $$\begin{aligned} @{a}x - @{b}y &= @{c}x + @{d} \\ ky &= @{r} - \frac{x}{@{n}} \end{aligned}$$
          In the given system, $k$ is a constant. If the system has no solution, what is the value of $k$?
        choice:
          show: '$@{frac(it)}$'
          right: {value: -b / (n * A)}
          wrong:
            - value: b / (n * A)
              why: That compares coefficients while the second equation's $x$-term is still on the right. Moving it changes its sign.
            - value: -b / (n * a)
              why: That takes @{a} as the first equation's $x$-coefficient and overlooks the $@{c}x$ on its right side.
            - value: -b * n / A
              why: That treats the coefficient of $\frac{x}{@{n}}$ as @{n}. It is $\frac{1}{@{n}}$.
        verify: gap(x) = (a * x - c * x - d) / b - (r - x / n) / answer; near(gap(0), gap(5)) and abs(gap(0)) > 0.001
        steps:
          - title: Put both equations in standard form
            text: |
              Coefficients can be compared only when like terms are collected on the same side.
              $$\begin{aligned} @{A}x - @{b}y &= @{d} \\ \tfrac{1}{@{n}}x + ky &= @{r} \end{aligned}$$
          - title: Scale until the x-terms agree
            text: |
              Multiplying the second equation by @{n * A} turns its $x$-term into $@{A}x$.
              $$@{A}x + @{n * A}ky = @{n * A * r}$$
          - title: Make the left sides identical
            text: |
              The same expression cannot equal both @{d} and @{n * A * r}, so matching the $y$-terms leaves no solution.
              $$\begin{aligned} @{n * A}k &= -@{b} \\ k &= @{frac(-b, n * A)} \end{aligned}$$
        takeaway: Collect terms into standard form before deciding whether two lines are parallel.
  - id: stories-and-limits
    title: Stories, Budgets, and Limits
    cards:
      - title: One equation for each total
        text: |
          Name the two unknowns, with units. Then write one equation for each fact, and keep a single unit within each: one may count items while the other adds dollars, miles or hours.

          A jar holds 30 coins, $n$ nickels and $q$ quarters, worth 390 cents.
          $$\begin{aligned} n + q &= 30 \\ 5n + 25q &= 390 \end{aligned}$$
          Subtracting 5 times the first equation gives $20q = 240$, so there are 12 quarters. Other stories work alike: distance is speed times time, and a 10% increase in $x$ adds $0.1x$.
      - title: Translate comparisons exactly
        text: |
          | Words | Symbols |
          |---|---|
          | $x$ is at most 9 | $x \le 9$ |
          | $x$ is at least 9 | $x \ge 9$ |
          | $x$ is 4 less than twice $y$ | $x = 2y - 4$ |
          | at least 5 times as many $x$ as $y$ | $x \ge 5y$ |

          In the last row, the 5 goes on the **smaller** quantity, to bring it up toward the larger. If unsure, try numbers that fit the words, such as $y = 2$ and $x = 11$, and see whether they fit your symbols.
      - title: Round toward what is allowed
        text: |
          A club has \$200 for a \$35 setup fee and posters at \$12 each.
          $$\begin{aligned} 35 + 12p &\le 200 \\ p &\le 13.75 \end{aligned}$$
          It can buy 13 posters. The nearest whole number, 14, would break the budget.

          With two kinds of item, you get the most of one kind by taking the fewest of the other that the rules allow. Write that fewest in terms of the first kind, and only one variable is left.
    problems:
      - id: choose-the-system
        title: Equations for a seating plan
        skill: 2
        variants:
          - {a: 4, b: 10, k: 3, d: 2, L: 6}
          - {a: 6, b: 8, k: 2, d: 5, L: 9}
          - {a: 2, b: 6, k: 4, d: 3, L: 7}
        let:
          T: a * (k * L - d) + b * L
        prompt: |
          A hall has $x$ small tables with @{a} seats each and $y$ large tables with @{b} seats each, for a total of @{T} seats. The number of small tables is @{d} less than @{k} times the number of large tables. Which pair of equations represents this situation?
        choice:
          right:
            value: '[a, b, 1, -k, -d]'
            text: $@{a}x + @{b}y = @{T}$ and $x = @{k}y - @{d}$
          wrong:
            - value: '[a, b, -k, 1, -d]'
              text: $@{a}x + @{b}y = @{T}$ and $y = @{k}x - @{d}$
              why: That multiplies the small tables by @{k}. The story multiplies the number of large tables, $y$.
            - value: '[a, b, 1, k, d]'
              text: $@{a}x + @{b}y = @{T}$ and $x = @{d} - @{k}y$
              why: That subtracts in the order of the words. Being @{d} less than an amount means starting from that amount.
            - value: '[b, a, 1, -k, -d]'
              text: $@{b}x + @{a}y = @{T}$ and $x = @{k}y - @{d}$
              why: That gives @{b} seats to each small table and @{a} to each large one.
        verify: S = k * L - d; answer[1] * S + answer[2] * L == a * S + b * L and answer[3] * S + answer[4] * L == answer[5]
        steps:
          - title: Count the seats at each kind of table
            text: |
              Small tables give $@{a}x$ seats and large tables give $@{b}y$.
              $$@{a}x + @{b}y = @{T}$$
          - title: Build the comparison from the inside out
            text: |
              Start with @{k} times the large tables, $@{k}y$, and then take @{d} away. The result is the number of small tables.
              $$x = @{k}y - @{d}$$
          - title: See that the pair makes sense
            text: |
              The system's solution is @{k * L - d} small tables and @{L} large ones, which seat $@{a}(@{k * L - d}) + @{b}(@{L}) = @{T}$.
        takeaway: The words "d less than an amount" mean the amount minus d.
      - id: pallets-on-a-truck
        title: Loading a truck to its limit
        skill: 5
        variants:
          - {M: 26000, E: 14200, n: 4, a: 950, b: 620}
          - {M: 19500, E: 11300, n: 3, a: 840, b: 530}
          - {M: 16000, E: 9400, n: 2, a: 1150, b: 490}
        let:
          F: E + n * a
          q: (M - F) / b
        prompt: |
          A truck and its load may weigh at most @{commas(M)} pounds. With its driver and no cargo, the truck weighs @{commas(E)} pounds. It is loaded with @{n} crates that weigh @{commas(a)} pounds each. What is the greatest number of @{b}-pound drums that can be added?
        number:
          answer: floor(q)
          slips:
            - value: ceil(q)
              why: That rounds up, which brings the total to @{commas(F + b * ceil(q))} pounds, over the limit.
            - value: floor((M - E - a) / b)
              why: That allows for only one crate, but there are @{n}.
        verify: answer == countOf(ok(k) = E + n * a + k * b <= M, 1, 100)
        steps:
          - title: Add up the weight that is already fixed
            text: |
              The truck and the crates count toward the limit before any drum does.
              $$@{commas(E)} + @{n}(@{commas(a)}) = @{commas(F)}$$
          - title: Write the limit for d drums
            text: |
              "At most" allows the total to equal the limit.
              $$\begin{aligned} @{commas(F)} + @{b}d &\le @{commas(M)} \\ @{b}d &\le @{commas(M - F)} \end{aligned}$$
          - title: Choose a whole number on the safe side
            text: |
              $$\frac{@{commas(M - F)}}{@{b}} \approx @{fix(q, 2)}$$
              Drums come whole and $d$ cannot exceed this, so the most is @{floor(q)}.
        takeaway: Under an upper limit, round down however close the next whole number is.
      - id: price-of-third-order
        title: Pricing an order from two receipts
        skill: 2
        kind: chain
        variants:
          - {a: 3, b: 2, S: 53, c: 5, d: 4, T: 97, u: 2, w: 5}
          - {a: 4, b: 3, S: 69, c: 5, d: 6, T: 120, u: 6, w: 2}
          - {a: 5, b: 2, S: 62, c: 7, d: 4, T: 100, u: 3, w: 6}
        let:
          F: (2 * S - T) / (2 * a - c)
          H: (S - a * F) / b
        prompt: |
          A nursery sells all ferns at one price and all hostas at another. An order of @{a} ferns and @{b} hostas costs \$@{S}, and an order of @{c} ferns and @{d} hostas costs \$@{T}. What is the cost of @{u} ferns and @{w} hostas?
        choice:
          show: '@{money(it, 0)}'
          right: {value: u * F + w * H}
          wrong:
            - value: u * H + w * F
              why: That swaps the prices. It is a fern that costs \$@{F} and a hosta that costs \$@{H}.
            - value: F + H
              why: That is the cost of one fern and one hosta.
            - value: u * F + w * b * H
              why: That uses \$@{b * H} as the price of a hosta, but it is the price of @{b} of them.
        verify: near(answer, [u, w] * (inv([[a, b], [c, d]]) * [S, T]))
        steps:
          - title: Write an equation for each order
            text: |
              The unknowns are the prices, $f$ dollars for a fern and $h$ for a hosta.
              $$\begin{aligned} @{a}f + @{b}h &= @{S} \\ @{c}f + @{d}h &= @{T} \end{aligned}$$
          - title: Match the hostas and subtract
            text: |
              Two of the first order have as many hostas as the second order.
              $$@{2 * a}f + @{d}h = @{2 * S}$$
              Subtracting the second order leaves only ferns.
              $$f = \frac{@{2 * S} - @{T}}{@{2 * a} - @{c}} = @{F}$$
          - title: Find the other price
            text: |
              The hostas account for the rest of the first order.
              $$h = \frac{@{S} - @{a}(@{F})}{@{b}} = @{H}$$
          - title: Price the new order
            text: |
              It has @{u} ferns at \$@{F} and @{w} hostas at \$@{H}.
              $$@{u}(@{F}) + @{w}(@{H}) = @{u * F + w * H}$$
        takeaway: When the quantities are known and the prices are not, the prices are the variables.
      - id: ratio-rule-and-space
        title: A space limit with a ratio rule
        skill: 5
        kind: chain
        variants:
          - {a: 4, b: 9, k: 3, M: 500}
          - {a: 3, b: 10, k: 4, M: 700}
          - {a: 5, b: 12, k: 2, M: 610}
        let:
          g: a * k + b
          N: floor(M / g)
        prompt: |
          A gardener has @{M} square feet for planting. Each pepper plant needs @{a} square feet and each squash plant needs @{b} square feet. She wants at least @{k} times as many pepper plants as squash plants. What is the greatest number of squash plants that she can grow?
        choice:
          show: '@{it}'
          right: {value: N}
          wrong:
            - value: N + 1
              why: That rounds up. With their peppers, @{N + 1} squash plants need @{g * (N + 1)} square feet.
            - value: floor(M / b)
              why: That fills the garden with squash and leaves no room for the required peppers.
            - value: floor(M / (a + b))
              why: That allows one pepper plant for each squash plant, but each needs at least @{k}.
        verify: answer == countOf(ok(s) = floor((M - b * s) / a) >= k * s, 1, 100)
        steps:
          - title: Write both conditions
            text: |
              With $p$ pepper plants and $s$ squash plants, one inequality limits the area and the other compares the counts.
              $$@{a}p + @{b}s \le @{M} \qquad p \ge @{k}s$$
          - title: Give the peppers as little room as allowed
            text: |
              Extra peppers only take space from squash, so use $p = @{k}s$.
              $$\begin{aligned} @{a}(@{k}s) + @{b}s &\le @{M} \\ @{g}s &\le @{M} \end{aligned}$$
          - title: Take the greatest whole number that fits
            text: |
              Since $@{M} \div @{g} \approx @{fix(M / g, 1)}$, she can grow @{N} squash plants. With @{k * N} pepper plants they use @{g * N} square feet.
        takeaway: To maximize one quantity, set the competing quantity to the least value that the rules allow.
      - id: ride-and-run
        title: Two legs of one race
        skill: 2
        kind: chain
        variants:
          - {u: 6, v: 18, T: 135, D: 31.5}
          - {u: 8, v: 20, T: 105, D: 29}
          - {u: 5, v: 15, T: 150, D: 25.5}
        let:
          H: T / 60
          r: (v * H - D) / (v - u)
        prompt: |
          In a race, Imani ran at an average speed of @{u} miles per hour and then cycled at an average speed of @{v} miles per hour. She covered @{D} miles in a total of @{T} minutes of running and cycling. How many miles did she run?
        choice:
          show: '@{round(it, 2)}'
          right: {value: u * r}
          wrong:
            - value: r
              why: That is the number of hours that she ran. Multiply it by her running speed.
            - value: D - u * r
              why: That is the distance that she cycled.
            - value: u * H / 2
              why: That assumes that she spent half of the time running, which does not give a total of @{D} miles.
        verify: near(60 * (answer / u + (D - answer) / v), T)
        steps:
          - title: Match the time unit to the speeds
            text: |
              The speeds are per hour, so the race lasted $@{T} \div 60 = @{H}$ hours.
          - title: Write one equation for time and one for distance
            text: |
              Say she ran for $r$ hours and cycled for $c$ hours. Each distance is speed times time.
              $$\begin{aligned} r + c &= @{H} \\ @{u}r + @{v}c &= @{D} \end{aligned}$$
          - title: Substitute for the cycling time
            text: |
              Using $c = @{H} - r$ keeps the variable that we need.
              $$\begin{aligned} @{u}r + @{v}(@{H} - r) &= @{D} \\ @{v * H} - @{v - u}r &= @{D} \\ r &= @{r} \end{aligned}$$
          - title: Turn the time into a distance
            text: |
              The question asks for miles, and she ran $@{u} \times @{r} = @{u * r}$ of them.
        takeaway: Times add and distances add, but speeds do not, so write one equation for each of the first two.
      - id: most-premium-items
        title: A budget with a minimum order
        skill: 5
        kind: chain
        variants:
          - {N: 120, a: 6.5, b: 10.5, M: 1000, F: 45}
          - {N: 150, a: 4.25, b: 9.25, M: 1000, F: 60}
          - {N: 80, a: 7.5, b: 13.5, M: 850, F: 25}
        let:
          R: M - F - a * N
          q: R / (b - a)
        prompt: |
          A race organizer must order at least @{N} water bottles and can spend at most @{money(M, 0)}, including a delivery fee of \$@{F}. Plastic bottles cost @{money(a)} each and steel bottles cost @{money(b)} each. What is the greatest number of steel bottles that the organizer can order?
        number:
          answer: floor(q)
          slips:
            - value: floor((M - F) / b)
              why: That spends everything on steel bottles, so the order falls short of @{N} bottles.
            - value: floor((M - a * N) / (b - a))
              why: That leaves no money for the \$@{F} delivery fee.
            - value: ceil(q)
              why: That rounds up, which takes the cost over the budget.
        verify: answer == countOf(ok(s) = s + floor((M - F - b * s) / a) >= N, 1, 200)
        steps:
          - title: Decide how many bottles to order in all
            text: |
              The budget cannot cover @{N} steel bottles, so plastic ones must make up the number. Any bottle beyond @{N} uses money that could buy steel. So with $s$ steel bottles, order $@{N} - s$ plastic ones.
          - title: Write the budget in one variable
            text: |
              After delivery, @{money(M - F, 0)} is left for bottles.
              $$@{b}s + @{a}(@{N} - s) \le @{M - F}$$
          - title: Solve and stay within the budget
            text: |
              Each switch from plastic to steel adds \$@{b - a}.
              $$\begin{aligned} @{b - a}s + @{a * N} &\le @{M - F} \\ @{b - a}s &\le @{R} \\ s &\le @{q} \end{aligned}$$
              The greatest whole number allowed is @{floor(q)}.
        takeaway: With a minimum count and a budget, price the cheapest order first and spend what is left on upgrades.
      - id: two-groups-change
        title: One group grows while another shrinks
        skill: 2
        kind: chain
        variants:
          - {N: 900, p: 15, q: 10, M: 935}
          - {N: 1200, p: 20, q: 5, M: 1240}
          - {N: 750, p: 12, q: 8, M: 780}
        let:
          A: (M - N + q * N / 100) * 100 / (p + q)
        prompt: |
          Last year a gym had @{commas(N)} members, each on either a monthly plan or an annual plan. This year the number on the monthly plan is @{p}% greater, the number on the annual plan is @{q}% less, and the total is @{commas(M)}. How many members are on the monthly plan **this** year?
        choice:
          show: '@{round(it)}'
          right: {value: A * (100 + p) / 100}
          wrong:
            - value: A
              why: That is last year's number on the monthly plan, before the @{p}% increase.
            - value: (N - A) * (100 - q) / 100
              why: That is this year's number on the annual plan.
            - value: A + M - N
              why: That adds only the net gain of @{M - N}. The monthly plan also made up for the annual plan's loss.
        verify: near(answer / (1 + p / 100) + (M - answer) / (1 - q / 100), N)
        steps:
          - title: Choose the amounts that the percents are taken of
            text: |
              Both percents apply to last year, so let $m$ and $a$ be last year's monthly and annual members. The gain minus the loss is the net change of @{M - N}.
              $$\begin{aligned} m + a &= @{N} \\ @{p / 100}m - @{q / 100}a &= @{M - N} \end{aligned}$$
          - title: Eliminate the annual members
            text: |
              Multiply the first equation by @{q} and the second by 100.
              $$\begin{aligned} @{q}m + @{q}a &= @{commas(q * N)} \\ @{p}m - @{q}a &= @{commas(100 * (M - N))} \end{aligned}$$
              Adding gives $@{p + q}m = @{commas((p + q) * A)}$, so $m = @{A}$.
          - title: Move forward to this year
            text: |
              That was the number before the @{p}% increase.
              $$@{1 + p / 100} \times @{A} = @{A * (100 + p) / 100}$$
        takeaway: Let the variables be the amounts before a percent change, and convert at the end if the later amount is wanted.
  - id: inequalities
    title: Inequalities and Their Regions
    cards:
      - title: When the symbol turns around
        text: |
          Solve an inequality as you would an equation, with one extra rule: multiplying or dividing by a **negative** number reverses the symbol.
          $$\begin{aligned} 7 - 4x &\ge 19 \\ -4x &\ge 12 \\ x &\le -3 \end{aligned}$$
          The boundary, $-3$, is the value that makes the two sides equal. To confirm the direction, test an easy number. Here $x = 0$ fails, since 7 is less than 19, and 0 is indeed outside the solution.
      - title: An inequality shades one side of a line
        text: |
          Once $y$ stands alone, $y > \ldots$ is the region above the boundary line and $y < \ldots$ is the region below it. The line is solid for $\le$ or $\ge$. It is dashed for $<$ or $>$, since its own points then fail.

          The figure shows $y \ge x - 2$. The origin is shaded because $0 \ge -2$. In standard form, a test point like this is safer than reading the symbol.
        figures:
          - alt: The region on and above the solid line y = x − 2 is shaded, and it contains the origin.
            plot: |
              x -4..4 "x" step=1
              y -4..4 "y" step=1
              shade x - 2, 4 on=-4..4 blue
              fn x - 2 blue
      - title: A system is the overlap
        text: |
          A point solves a system only if it passes **every** inequality. If one coordinate is given, substitute it, and each inequality becomes a bound on the other.

          For $y \ge x - 2$ and $y \ge 8 - x$, putting $x = 7$ gives $y \ge 5$ and $y \ge 1$, so $y$ is at least 5.

          This region is a V that opens upward. Its lowest point is the corner where the boundaries cross: $x - 2 = 8 - x$ gives $(5, 3)$.
    problems:
      - id: inequality-with-fraction
        title: An inequality with x on both sides
        skill: 4
        variants:
          - {a: 7, b: 2, n: 3, c: 9}
          - {a: 6, b: 3, n: 4, c: 5}
          - {a: 9, b: 4, n: 5, c: 18}
        let:
          s: (a - n * c) / (b + n)
        prompt: |
          $$\frac{@{a} - @{b}x}{@{n}} \ge x + @{c}$$
          Which inequality describes all solutions to the given inequality?
        choice:
          right: {value: '[-1, s]', text: '$x \le @{s}$'}
          wrong:
            - value: '[1, s]'
              text: $x \ge @{s}$
              why: That keeps the symbol as it was when dividing by $-@{b + n}$.
            - value: '[-1, (a - c) / (b + n)]'
              text: $x \le @{frac(a - c, b + n)}$
              why: That multiplies the $x$ on the right by @{n} but not the @{c}.
            - value: '[1, -s]'
              text: $x \ge @{-s}$
              why: That drops the minus sign from $-@{b + n}x$, which changes both the boundary and the direction.
        verify: everywhere(f(x) = ((a - b * x) / n >= x + c) == (answer[1] * (x - answer[2]) >= 0), -20, 20)
        steps:
          - title: Clear the denominator
            text: |
              Multiplying by the positive number @{n} keeps the symbol, and it reaches both terms on the right.
              $$@{a} - @{b}x \ge @{n}x + @{n * c}$$
          - title: Gather the x-terms on the left
            text: |
              Subtracting $@{n}x$ and @{a} from both sides does not affect the direction.
              $$-@{b + n}x \ge @{n * c - a}$$
          - title: Divide by the coefficient
            text: |
              The divisor $-@{b + n}$ is negative, so the symbol reverses.
              $$x \le @{s}$$
        takeaway: Only multiplying or dividing by a negative number reverses an inequality.
      - id: sort-four-points
        title: Four points and two conditions
        skill: 6
        variants:
          - {b: 1, c: 10, p: 2, u: 6}
          - {b: 3, c: 12, p: 1, u: 7}
        prompt: |
          Inequality P is $y > 2x + @{b}$, and inequality Q is $x + y \le @{c}$. Match each point to the inequalities that it satisfies.
        match:
          - left: $(@{p}, @{c - p})$
            right: Both P and Q
            why: Its $y$ exceeds @{2 * p + b}, and its sum of exactly @{c} is allowed by $\le$.
          - left: $(@{p}, @{2 * p + b})$
            right: Q only
            why: It lies on the boundary of P, which the strict symbol leaves out.
          - left: $(@{p}, @{c})$
            right: P only
            why: It is above the boundary of P, but its coordinates add to @{p + c}.
          - left: $(@{u}, @{u + 1})$
            right: Neither P nor Q
            why: Its $y$ is below @{2 * u + b}, and its coordinates add to @{2 * u + 1}.
        verify: c - p > 2 * p + b and 3 * p + b <= c and u + 1 < 2 * u + b and 2 * u + 1 > c
        steps:
          - title: Substitute the x that three points share
            text: |
              At $x = @{p}$, P becomes $y > @{2 * p + b}$ and Q becomes $y \le @{c - p}$.
          - title: Look closely at the boundary values
            text: |
              The value @{2 * p + b} fails P, since it is not greater than itself, but it passes Q. The value @{c - p} passes both, since Q allows equality. The value @{c} passes only P.
          - title: Test the remaining point
            text: |
              At $x = @{u}$, P needs $y > @{2 * u + b}$ and Q needs $y \le @{c - u}$. The value @{u + 1} does neither.
        takeaway: A point on a boundary line satisfies ≤ or ≥, but not a strict inequality.
      - id: inequality-from-region
        title: The inequality behind a shaded region
        skill: 6
        kind: chain
        variants:
          - {p: 5, q: 2}
          - {p: 4, q: 3}
          - {p: 2, q: 5}
        prompt: |
          The shaded region shown represents the solutions to which inequality?
        figures:
          - alt: A solid line passes through (0, −@{q}) and (@{p}, 0). The region above the line is shaded.
            plot: |
              x -6..6 "x" step=1
              y -6..6 "y" step=1
              shade min(6,@{q}*x/@{p} - @{q}), 6 on=-6..6 blue
              fn @{q}*x/@{p} - @{q} blue
              point @{p},0
              point 0,-@{q}
        choice:
          right: {value: '[q, p, -1]', text: '$@{q}x - @{p}y \le @{p * q}$'}
          wrong:
            - value: '[q, p, 1]'
              text: $@{q}x - @{p}y \ge @{p * q}$
              why: That reads shading above as $\ge$, but $y$ has a negative coefficient here. The shaded origin fails it.
            - value: '[p, q, -1]'
              text: $@{p}x - @{q}y \le @{p * q}$
              why: That uses run over rise for the slope, so its boundary crosses the $x$-axis at @{q}, not @{p}.
            - value: '[p, q, 1]'
              text: $@{p}x - @{q}y \ge @{p * q}$
              why: That has the slope upside down, and it also leaves out the origin, which is shaded.
        verify: ok(x, y) = answer[3] * (answer[1] * x - answer[2] * y - p * q) >= 0; ok(0, 0) and ok(p, 0) and ok(0, -q) and not ok(p + 0.1, 0) and not ok(0, -q - 0.1)
        steps:
          - title: Describe the region with y alone
            text: |
              The boundary starts at $(0, -@{q})$ and rises @{q} over a run of @{p}. It is solid, and the shading is above it.
              $$y \ge @{frac(q, p)}x - @{q}$$
          - title: Convert to standard form
            text: |
              Multiply by @{p}, then add @{p * q} and subtract $@{p}y$ on both sides.
              $$\begin{aligned} @{p}y &\ge @{q}x - @{p * q} \\ @{p * q} &\ge @{q}x - @{p}y \end{aligned}$$
              Read from right to left, this is $@{q}x - @{p}y \le @{p * q}$.
          - title: Confirm with a shaded point
            text: |
              The origin is shaded, and it gives $0 \le @{p * q}$, which is true.
        takeaway: Shading above means "greater than" only when y stands alone, so test a point in any other form.
      - id: integers-at-one-height
        title: Counting points at one height
        skill: 6
        kind: chain
        variants:
          - {a: 3, b: 4, c: 2, d: 41, q: 11}
          - {a: 4, b: 7, c: 3, d: 42, q: 9}
          - {a: 2, b: 5, c: 4, d: 79, q: 7}
        let:
          lo: (q + b) / a
          hi: (d - q) / c
        prompt: |
          $$\begin{aligned} y &< @{a}x - @{b} \\ y &\le @{d} - @{c}x \end{aligned}$$
          For how many integers $k$ is the point $(k, @{q})$ a solution to the given system?
        number:
          answer: hi - lo
          slips:
            - value: hi - lo + 1
              why: That counts $k = @{lo}$, which makes the sides of the strict inequality equal.
            - value: hi - lo - 1
              why: That leaves out $k = @{hi}$, which the symbol $\le$ allows.
        verify: answer == countOf(ok(k) = q < a * k - b and q <= d - c * k, -100, 100)
        steps:
          - title: Put the point into the first inequality
            text: |
              With $y$ fixed at @{q}, it becomes a bound on $k$.
              $$\begin{aligned} @{q} &< @{a}k - @{b} \\ @{q + b} &< @{a}k \\ @{lo} &< k \end{aligned}$$
          - title: Put the point into the second
            text: |
              Adding $@{c}k$ to both sides avoids dividing by a negative.
              $$\begin{aligned} @{c}k + @{q} &\le @{d} \\ @{c}k &\le @{d - q} \\ k &\le @{hi} \end{aligned}$$
          - title: Count the integers in the overlap
            text: |
              They run from @{lo + 1} to @{hi}, both included, so there are $@{hi} - @{lo + 1} + 1 = @{hi - lo}$.
        takeaway: Fixing one coordinate turns a system of inequalities into an interval, whose ends each need a check.
      - id: constant-from-solution-set
        title: Working back from a solution set
        skill: 4
        kind: chain
        variants:
          - {b: 7, p: 2, q: 8, s: -3}
          - {b: 5, p: 3, q: 7, s: -2}
          - {b: 4, p: 5, q: 8, s: -4}
        let:
          R: p * q - b
          K: p + R / s
        prompt: |
          $$kx + @{b} > @{p}(x + @{q})$$
          In the given inequality, $k$ is a constant. The solutions are exactly the values of $x$ for which $x < @{s}$. What is the value of $k$?
        choice:
          show: '$@{frac(it)}$'
          right: {value: K}
          wrong:
            - value: R / s
              why: That is the value of $k - @{p}$, the coefficient after $@{p}x$ is subtracted from both sides.
            - value: p - R / s
              why: That uses @{-s} as the boundary, and it gives the solutions $x > @{-s}$.
            - value: R / s - p
              why: That collects the $x$-terms as $(k + @{p})x$. The $@{p}x$ must be subtracted from both sides.
        verify: everywhere(f(x) = (answer * x + b > p * (x + q)) == (x < s), -20, 20)
        steps:
          - title: Collect the x-terms into one
            text: |
              Expand the right side, then subtract $@{p}x$ and @{b}. Do not divide yet, since the coefficient's sign is unknown.
              $$(k - @{p})x > @{R}$$
          - title: Use the boundary of the solutions
            text: |
              The inequality switches from true to false at $x = @{s}$, so its sides are equal there.
              $$\begin{aligned} @{s}(k - @{p}) &= @{R} \\ k - @{p} &= @{R / s} \\ k &= @{K} \end{aligned}$$
          - title: Check the direction
            text: |
              The inequality is now $@{R / s}x > @{R}$. Dividing by a negative reverses the symbol and gives $x < @{s}$, as required.
        takeaway: The boundary of an inequality's solutions makes its two sides equal.
      - id: highest-point-of-region
        title: The extreme value in a region
        skill: 6
        kind: chain
        variants:
          - {m: 2, b: 3, A: 3, B: 2, C: 41}
          - {m: 3, b: 2, A: 2, B: 3, C: 72}
          - {m: 4, b: 5, A: 5, B: 2, C: 49}
        let:
          X: (C - B * b) / (A + B * m)
          Y: m * X + b
        prompt: |
          $$\begin{aligned} @{m}x - y &\ge -@{b} \\ @{A}x + @{B}y &\le @{C} \end{aligned}$$
          In the $xy$-plane, the point $(p, q)$ is a solution to the given system. What is the greatest possible value of $q$?
        choice:
          show: '$@{it}$'
          right: {value: Y}
          wrong:
            - value: X
              why: That is $p$ at the highest point. The question asks for the $y$-coordinate.
            - value: C / B
              why: That is the $y$-intercept of the second boundary, and that point fails the first inequality.
            - value: b
              why: That is the greatest $q$ when $p = 0$. Moving to the right allows a greater value.
        verify: top(x) = min(m * x + b, (C - A * x) / B); near(answer, top(argmax(top, -30, 30)), 0.0001)
        steps:
          - title: See what each inequality says about y
            text: |
              Isolating $y$ shows that both are ceilings.
              $$y \le @{m}x + @{b} \qquad y \le \frac{@{C} - @{A}x}{@{B}}$$
          - title: Decide where the region is highest
            text: |
              One ceiling rises with $x$ and the other falls. A solution must stay under both, so the region peaks where they cross.
          - title: Find the corner
            text: |
              Put $y = @{m}x + @{b}$ into the second boundary.
              $$\begin{aligned} @{A}x + @{B}(@{m}x + @{b}) &= @{C} \\ @{A + B * m}x &= @{C - B * b} \\ x &= @{X} \end{aligned}$$
              Both symbols allow equality, so the corner counts, and $q = @{m}(@{X}) + @{b} = @{Y}$.
        takeaway: A region that lies under both a rising line and a falling line is highest at the corner where they cross.
