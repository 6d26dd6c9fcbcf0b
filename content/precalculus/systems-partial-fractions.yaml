skills:
  - Solve pairs of equations that are not both linear
  - Decide which points satisfy nonlinear inequalities
  - Solve three linear equations with an augmented matrix
  - Find the parabola through three points
  - Split a fraction over distinct linear factors
  - Handle repeated and quadratic factors in partial fractions
lessons:
  - id: nonlinear-systems
    title: Nonlinear Systems
    cards:
      - title: Get down to one variable
        text: |
          A solution of a system is a point on **both** graphs. Substitute one equation into the other, or add multiples of them so that a term cancels.

          For $y = x^2$ and $y = x + 2$, substitution gives $x^2 - x - 2 = 0$. So $x = 2$ or $x = -1$, and the points are $(2, 4)$ and $(-1, 1)$.

          Always go back for the other coordinate, since it might not be real. A quadratic $ax^2 + bx + c = 0$ has two, one or no real solutions as its **discriminant** $b^2 - 4ac$ is positive, zero or negative.
      - title: An inequality picks a side
        text: |
          The inequality $y > x^2$ describes the points above a parabola, and $x^2 + y^2 \le 9$ describes those inside or on a circle. A strict inequality leaves out its boundary curve.

          A point solves a **system** only if it passes every test. The point $(1, 2)$ passes both of these, since $2 > 1$ and $1 + 4 \le 9$. The point $(1, 1)$ lies on the parabola itself, so it fails.
    problems:
      - id: four-points-two-tests
        title: Four points and two inequalities
        skill: 2
        prompt: |
          Match each point to the inequalities that it satisfies.
          $$\begin{aligned} &\text{P:} \quad x^2 + y^2 \le 25 \\ &\text{Q:} \quad y > x^2 - 5 \end{aligned}$$
        match:
          - left: $(-2, 1)$
            right: Both P and Q
            why: It is inside the circle, and 1 is above the parabola's height of $-1$.
          - left: $(-3, 4)$
            right: Only P
            why: It lies on both curves, and only P includes its boundary.
          - left: $(1, 5)$
            right: Only Q
            why: It is above the parabola, but 26 is more than 25.
          - left: $(-4, -4)$
            right: Neither
            why: It is outside the circle, and far below the parabola's height of 11.
        verify: 't(u, v) = 2 * (u^2 + v^2 <= 25) + (v > u^2 - 5); t(-2, 1) == 3 and t(-3, 4) == 2 and t(1, 5) == 1 and t(-4, -4) == 0'
        steps:
          - title: Evaluate both expressions at each point
            text: |
              The square of a negative coordinate is positive.

              | Point | $x^2 + y^2$ | $x^2 - 5$ |
              |---|---|---|
              | $(-2, 1)$ | 5 | $-1$ |
              | $(-3, 4)$ | 25 | 4 |
              | $(1, 5)$ | 26 | $-4$ |
              | $(-4, -4)$ | 32 | 11 |
          - title: Apply the test for the circle
            text: |
              P allows any total up to and including 25, so $(-2, 1)$ and $(-3, 4)$ pass.
          - title: Apply the test for the parabola
            text: |
              Q needs $y$ to be strictly above the last column. That holds for $(-2, 1)$ and $(1, 5)$, but $(-3, 4)$ only ties.
        takeaway: A point on a boundary curve counts only when that inequality allows equality.
      - id: line-through-a-circle
        title: Where a line cuts a circle
        skill: 1
        variants:
          - {k: 1, R: 25, r: 3}
          - {k: 3, R: 29, r: 2}
          - {k: 2, R: 52, r: 4}
        prompt: |
          The line $y = x + @{k}$ meets the circle $x^2 + y^2 = @{R}$ at two points. What is the $y$-coordinate of the **lower** point?
        number:
          answer: -r
          slips:
            - value: -r - k
              why: That is the lower point's $x$-coordinate. Put it into the line to get $y$.
            - value: r + k
              why: That belongs to the upper point. The negative root for $x$ gives a solution too.
        verify: (answer - k)^2 + answer^2 == R and answer < 0
        steps:
          - title: Substitute the line into the circle
            text: |
              Replace $y$ with $x + @{k}$, and keep the middle term of the square.
              $$\begin{aligned} x^2 + (x + @{k})^2 &= @{R} \\ @{poly([2, 2 * k, k^2 - R])} &= 0 \end{aligned}$$
          - title: Solve the quadratic
            text: |
              Divide by 2 and factor.
              $$@{factor(r)}@{factor(-r - k)} = 0$$
              So $x = @{r}$ or $x = @{-r - k}$.
          - title: Get the heights from the line
            text: |
              Adding @{k} gives the points $(@{r}, @{r + k})$ and $(@{-r - k}, @{-r})$. The lower one has $y = @{-r}$.
        takeaway: After solving for one coordinate, use the linear equation to find the single partner of each value.
      - id: lattice-points-between-curves
        title: Whole-number points in a region
        skill: 2
        kind: chain
        variants:
          - {p: -2, q: 3}
          - {p: -1, q: 3}
          - {p: -2, q: 4}
        let:
          X: (p + 1):(q - 1)
          G: map(X, "(x - p) * (q - x)")
        prompt: |
          How many points with integer coordinates satisfy both inequalities?
          $$y \ge x^2, \quad y < @{poly([p + q, -p * q])}$$
        number:
          answer: sum(G)
          slips:
            - value: sum(G) + q - p + 1
              why: That includes the points on the line, but its inequality is strict.
            - value: sum(G) - (q - p - 1)
              why: That leaves out the points on the parabola, whose inequality allows equality.
            - value: q - p - 1
              why: That counts the possible values of $x$. Each of them goes with several values of $y$.
        run:
          python: |
            print(sum(x * x <= y < @{p + q} * x + @{-p * q} for x in range(-10, 11) for y in range(-10, 50)))
        steps:
          - title: Find where there is room between the curves
            text: |
              The parabola must be below the line, so $@{poly([1, -p - q, p * q])} < 0$.
              $$@{factor(p)}@{factor(q)} < 0$$
              The integers that work run from $@{p + 1}$ to @{q - 1}.
          - title: Count the points in each column
            text: |
              A column includes its bottom and leaves out its top, so its count is just the gap $@{poly([p + q, -p * q])} - x^2$. At $x = 0$, for example, $y$ runs from 0 to @{-p * q - 1}.
          - title: Add the columns
            text: |
              From left to right, the gaps are @{G}. They total @{sum(G)} points.
        takeaway: Find where the boundaries cross, and then work through the region one vertical slice at a time.
      - id: line-that-just-touches
        title: A system with exactly one solution
        skill: 1
        kind: chain
        variants:
          - {b: -4, c: 7, m: 2}
          - {b: 1, c: 9, m: 5}
          - {b: -5, c: 4, m: 3}
        let:
          h: (m - b) / 2
        prompt: |
          For what value of $k$ does this system have exactly one solution?
          $$\begin{aligned} y &= @{poly([1, b, c])} \\ y &= @{m}x + k \end{aligned}$$
        number:
          answer: c - h^2
          slips:
            - value: c - b^2 / 4
              why: That is the height of the parabola's vertex, which would be right only for a horizontal line.
            - value: c - (m + b)^2 / 4
              why: That adds $@{m}x$ when bringing it across. It must be subtracted.
            - value: h^2 - c
              why: That writes the constant term as $@{c} + k$. Bringing $k$ across makes it $@{c} - k$.
        verify: 's = "x^2 + b * x + c - m * x"; near(answer, at(s, argmin(s, -20, 20)), 0.0001)'
        steps:
          - title: Equate the two expressions for the height
            text: |
              Subtracting the line from the parabola gives a quadratic whose roots are the meeting points.
              $$x^2 - @{2 * h}x + (@{c} - k) = 0$$
          - title: Require a single root
            text: |
              The two roots merge when the discriminant is 0.
              $$@{4 * h^2} - 4(@{c} - k) = 0$$
              So $@{c} - k = @{h^2}$, and $k = @{c - h^2}$.
          - title: Confirm the point of contact
            text: |
              The quadratic is now $(x - @{h})^2 = 0$, so the line touches the parabola only at $x = @{h}$.
        takeaway: A slanted line touches a parabola exactly when the combined quadratic has a discriminant of zero.
      - id: parabola-meets-circle
        title: Counting where two curves meet
        skill: 1
        kind: chain
        variants:
          - {c: 5, R: 25, p: -5, q: 4, n: 3}
          - {c: 7, R: 13, p: -3, q: 2, n: 4}
          - {c: 1, R: 13, p: -4, q: 3, n: 2}
        prompt: |
          How many real solutions $(x, y)$ does this system have?
          $$\begin{aligned} x^2 + y^2 &= @{R} \\ y &= x^2 - @{c} \end{aligned}$$
        number:
          answer: n
          slips:
            - value: 'n == 4 ? 2 : 4'
              why: '@{n == 4 ? "That counts the two heights. Each of them belongs to a pair of points, one on each side of the axis." : "That assumes two points at each height. The lower height does not give a positive value for the square of x."}'
        run:
          python: |
            print(sum(x * x + (x * x - @{c}) ** 2 == @{R} for x in range(-9, 10)))
        steps:
          - title: Substitute for the square that both equations contain
            text: |
              The parabola gives $x^2 = y + @{c}$, which avoids a fourth power.
              $$\begin{aligned} y + @{c} + y^2 &= @{R} \\ @{factor(p)}@{factor(q)} &= 0 \end{aligned}$$
          - title: Go back for the points at the upper height
            text: |
              With $y = @{q}$, we get $x^2 = @{q + c}$. That gives two points, at $x = \pm @{sqrt(q + c)}$.
          - title: Test the lower height in the same way
            text: |
              With $y = @{p}$, we get $x^2 = @{p + c}$, which has @{n == 4 ? "two real solutions" : n == 3 ? "just one solution" : "no real solution"}. So the system has @{n} real solutions.
        takeaway: Each root for one variable may give two points, one or none, so substitute back before counting.
  - id: three-unknowns
    title: Three Unknowns
    cards:
      - title: A system as a table of numbers
        text: |
          An **augmented matrix** has one row for each equation. Its columns hold the coefficients of $x$, $y$ and $z$, and then the right side.

          You may swap rows, scale a row by a nonzero number, or add a multiple of one row to another. Aim for zeros below the diagonal.
          $$\left[\begin{array}{rrr|r} 1 & 1 & 1 & 6 \\ 0 & 1 & 2 & 8 \\ 0 & 0 & 2 & 6 \end{array}\right]$$
          Now **back-substitute** from the bottom: $z = 3$, $y = 2$ and $x = 1$. A row whose coefficients are all 0 but whose right side is not means that there is no solution.
      - title: Each point gives an equation
        text: |
          To fit $y = ax^2 + bx + c$ through three points, put in each point. The equations are **linear** in the unknowns $a$, $b$ and $c$.

          For $(1, 2)$, $(2, 3)$ and $(3, 6)$,
          $$\begin{aligned} a + b + c &= 2 \\ 4a + 2b + c &= 3 \\ 9a + 3b + c &= 6 \end{aligned}$$
          Subtracting neighbors removes $c$, leaving $3a + b = 1$ and $5a + b = 3$. So $a = 1$, $b = -2$ and $c = 3$. The vertex is at $x = -\frac{b}{2a} = 1$.
    problems:
      - id: one-row-operation
        title: Clearing one entry of a matrix
        skill: 3
        variants:
          - {A: [1, -2, 3, 4], B: [3, 1, 5, 2]}
          - {A: [1, 3, -1, 5], B: [2, 1, 4, 3]}
          - {A: [1, -1, 2, 3], B: [4, 2, 3, 7]}
        let:
          k: B[1]
          N: B - k * A
        prompt: |
          A multiple of row 1 is added to row 2 so that row 2 starts with 0.
          $$\left[\begin{array}{rrr|r} 1 & @{A[2]} & @{A[3]} & @{A[4]} \\ @{B[1]} & @{B[2]} & @{B[3]} & @{B[4]} \\ 0 & 1 & 1 & 6 \end{array}\right]$$
          The columns stand for $x$, $y$ and $z$. Which equation does the new row 2 represent?
        choice:
          show: $@{lincomb([it[1], it[2]], ["y", "z"])} = @{it[3]}$
          right: {value: '[N[2], N[3], N[4]]'}
          wrong:
            - value: '[N[2], N[3], B[4]]'
              why: That leaves the right side unchanged. A row operation applies to the last column too.
            - value: '[B[2] - A[2], B[3] - A[3], B[4] - A[4]]'
              why: That multiplies only the leading entry of row 1 by @{k}. Every entry must be multiplied.
            - value: '[B[2] - k * abs(A[2]), B[3] - k * abs(A[3]), N[4]]'
              why: That loses the sign of the negative entry in row 1. Subtracting a negative adds.
        verify: 's = flatten(lusolve([A[1:3], B[1:3], [0, 1, 1]], [A[4], B[4], 6])); near(answer[1] * s[2] + answer[2] * s[3], answer[3])'
        steps:
          - title: Choose the multiple that clears the leading entry
            text: |
              Row 1 starts with 1 and row 2 with @{k}. So subtract @{k} times row 1.
          - title: Apply it to every other column
            text: |
              The right side is part of the equation, so it changes too.
              $$\begin{aligned} @{B[2]} - @{k}(@{A[2]}) &= @{N[2]} \\ @{B[3]} - @{k}(@{A[3]}) &= @{N[3]} \\ @{B[4]} - @{k}(@{A[4]}) &= @{N[4]} \end{aligned}$$
          - title: Read the row as an equation
            text: |
              The $x$ has gone, which leaves $@{lincomb([N[2], N[3]], ["y", "z"])} = @{N[4]}$.
        takeaway: A row operation combines whole equations, so it acts on every column, including the last.
      - id: parabola-with-an-intercept
        title: A parabola through three points
        skill: 4
        variants:
          - {c: 3, P: 2, Q: 8}
          - {c: -2, P: 5, Q: -3}
          - {c: 4, P: 7, Q: -3}
        let:
          a: (P + Q) / 2 - c
          b: (P - Q) / 2
        prompt: |
          Which parabola passes through $(-1, @{Q})$, $(0, @{c})$ and $(1, @{P})$?
        choice:
          show: $y = @{poly(it)}$
          right: {value: '[a, b, c]'}
          wrong:
            - value: '[a, -b, c]'
              why: That subtracts the equations in one order on the left and the other on the right, which reverses $b$.
            - value: '[a + c, b, c]'
              why: That sets $a + b$ and $a - b$ equal to the heights, without taking away $c$.
            - value: '[2 * a, 2 * b, c]'
              why: Adding and subtracting the equations gives $2a$ and $2b$. Both must be halved.
        verify: 'dot(answer, [1, -1, 1]) == Q and answer[3] == c and sum(answer) == P'
        steps:
          - title: Start with the point that removes the most unknowns
            text: |
              In $y = ax^2 + bx + c$, putting $x = 0$ leaves only $c$. So $c = @{c}$.
          - title: Write equations for the other two points
            text: |
              Put in $x = 1$ and $x = -1$, and move $c$ to the right.
              $$\begin{aligned} a + b &= @{P} - @{par(c)} = @{P - c} \\ a - b &= @{Q} - @{par(c)} = @{Q - c} \end{aligned}$$
          - title: Add and subtract them
            text: |
              The sum is $2a = @{2 * a}$, and the difference is $2b = @{2 * b}$.
              $$y = @{poly([a, b, c])}$$
        takeaway: Each point on a parabola gives one linear equation in its three coefficients.
      - id: eliminate-and-substitute
        title: Solving a system from its matrix
        skill: 3
        kind: chain
        variants:
          - {p: 4, q: 4, r: 8}
          - {p: 5, q: 8, r: 17}
          - {p: 3, q: 9, r: 1}
        let:
          u: q - 2 * p
          v: r - p
          Z: (v - 2 * u) / 4
          Y: u + Z
        prompt: |
          This augmented matrix represents a system in $x$, $y$ and $z$, in that order. What is $x$?
          $$\left[\begin{array}{rrr|r} 1 & 1 & 1 & @{p} \\ 2 & 3 & 1 & @{q} \\ 1 & 3 & 3 & @{r} \end{array}\right]$$
        number:
          answer: p - Y - Z
          slips:
            - value: Z
              why: The bottom row gives $z$. Two rounds of back-substitution are still needed.
            - value: p - u
              why: That solves the middle row as $y = @{u} - z$. Its $z$ is subtracted, so it must be added to the other side.
        verify: 'near(answer, det([[p, 1, 1], [q, 3, 1], [r, 3, 3]]) / det([[1, 1, 1], [2, 3, 1], [1, 3, 3]]))'
        steps:
          - title: Clear the first column below the top row
            text: |
              Subtract twice row 1 from row 2, and subtract row 1 from row 3.
              $$\left[\begin{array}{rrr|r} 1 & 1 & 1 & @{p} \\ 0 & 1 & -1 & @{u} \\ 0 & 2 & 2 & @{v} \end{array}\right]$$
          - title: Clear the second column of the bottom row
            text: |
              Subtracting twice the new row 2 from row 3 leaves $4z = @{v - 2 * u}$. So $z = @{Z}$.
          - title: Substitute back up the rows
            text: |
              Row 2 says $y - z = @{u}$, so $y = @{Y}$. Then row 1 gives
              $$x = @{p} - @{par(Y)} - @{par(Z)} = @{p - Y - Z}$$
        takeaway: Eliminate downward one column at a time, and then substitute upward one row at a time.
      - id: coefficient-for-no-solution
        title: The coefficient that breaks a system
        skill: 3
        kind: chain
        variants:
          - {a: 1, b: 5, m: 2}
          - {a: 2, b: 7, m: 3}
          - {a: 3, b: 4, m: 4}
        let:
          d: b - 2 * a
          K: a + m * d
        prompt: |
          For what value of $k$ does the system with this augmented matrix have **no** solution?
          $$\left[\begin{array}{rrr|r} 1 & 1 & @{a} & 2 \\ 2 & 3 & @{b} & 5 \\ 1 & @{m + 1} & k & 9 \end{array}\right]$$
        number:
          answer: K
          slips:
            - value: '0'
              why: A zero in the original row does no harm. It is the entry left after elimination that must be 0.
            - value: m * d
              why: That forgets that clearing the first column has already changed $k$ to $k - @{a}$.
            - value: a + m * b
              why: That clears the second column with the original third entry of row 2, which has already changed to $@{d}$.
        verify: 'abs(det([[1, 1, a], [2, 3, b], [1, m + 1, answer]])) < 1e-9 and abs(det([[1, 1, 2], [2, 3, 5], [1, m + 1, 9]])) > 0.5'
        steps:
          - title: Eliminate as usual, carrying the unknown entry along
            text: |
              Take twice row 1 from row 2, and take row 1 from row 3.
              $$\left[\begin{array}{rrc|r} 1 & 1 & @{a} & 2 \\ 0 & 1 & @{d} & 1 \\ 0 & @{m} & k - @{a} & 7 \end{array}\right]$$
          - title: Reduce the last row to one variable
            text: |
              Subtract @{m} times row 2. The third entry becomes $k - @{a} - @{m}(@{d})$, so with $z$ as the third variable,
              $$(k @{signed(-K)})z = @{7 - m}$$
          - title: Find when that equation is impossible
            text: |
              Any nonzero coefficient can be divided out to give $z$. But for $k = @{K}$, the left side is always 0 and can never be @{7 - m}.
        takeaway: A linear system has no solution when elimination wipes out a row's coefficients but not its right side.
      - id: peak-from-three-heights
        title: The top of a water jet
        skill: 4
        kind: chain
        variants:
          - {P: 3.5, Q: 5, R: 5}
          - {P: 3.5, Q: 5.5, R: 6.5}
          - {P: 3, Q: 4.75, R: 6.75}
        let:
          u: Q - P
          v: (R - Q) / 2
          a: (v - u) / 3
          b: u - 3 * a
          c: P - a - b
          h: -b / (2 * a)
          H: c - b^2 / (4 * a)
        prompt: |
          A fountain's jet follows a parabola. The table gives its height $y$ at three horizontal distances $x$ from the nozzle. What is its greatest height?

          | $x$ (m) | $y$ (m) |
          |---|---|
          | 1 | @{P} |
          | 2 | @{Q} |
          | 4 | @{R} |
        number:
          answer: H
          unit: m
          slips:
            - value: R
              why: That is the greatest of the three measurements, but none of them was taken at the vertex.
            - value: h
              why: That is the horizontal distance to the top, not its height.
        verify: 's = "P * (x - 2) * (x - 4) / 3 - Q * (x - 1) * (x - 4) / 2 + R * (x - 1) * (x - 2) / 6"; near(answer, at(s, argmax(s, 0, 20)))'
        steps:
          - title: Turn the measurements into equations
            text: |
              Put each into $y = ax^2 + bx + c$.
              $$\begin{aligned} a + b + c &= @{P} \\ 4a + 2b + c &= @{Q} \\ 16a + 4b + c &= @{R} \end{aligned}$$
          - title: Eliminate the constant
            text: |
              Subtract each equation from the next, and halve the second result.
              $$\begin{aligned} 3a + b &= @{u} \\ 6a + b &= @{v} \end{aligned}$$
          - title: Solve for the coefficients
            text: |
              Subtracting again gives $3a = @{v - u}$, so $a = @{a}$. Going back up gives $b = @{b}$ and $c = @{c}$.
          - title: Evaluate the parabola at its vertex
            text: |
              The top is at $x = -\frac{b}{2a} = @{h}$. The three terms there add up to
              $$@{a * h^2} + @{b * h} + @{c} = @{H}\ \text{m}$$
        takeaway: Three points fix the whole parabola, so they can reveal a peak that was never measured.
  - id: partial-fractions
    title: Partial Fractions
    cards:
      - title: Undo a common denominator
        text: |
          **Partial fractions** split a quotient into simpler ones. Factor the denominator, and give each linear factor its own constant.
          $$\frac{x + 7}{(x - 2)(x + 1)} = \frac{A}{x - 2} + \frac{B}{x + 1}$$
          Multiply through by the denominator.
          $$x + 7 = A(x + 1) + B(x - 2)$$
          This holds for every $x$, so choose values that wipe out a term. Putting $x = 2$ gives $A = 3$, and $x = -1$ gives $B = -2$.

          The numerator must have a **lower degree** than the denominator. If it does not, divide first and split the remainder.
      - title: Repeated and quadratic factors
        text: |
          A repeated factor needs one term for **each power**. So $(x - 4)^2$ contributes
          $$\frac{A}{x - 4} + \frac{B}{(x - 4)^2}$$
          A quadratic factor with no real zeros needs a **linear** numerator, as in
          $$\frac{Cx + D}{x^2 + 3}$$
          The number of constants always equals the degree of the denominator. Real zeros will not reveal all of them. For the rest, clear the fractions and **compare coefficients** of the same power of $x$ on the two sides.
    problems:
      - id: two-linear-factors
        title: One constant of a decomposition
        skill: 5
        variants:
          - {m: 5, n: 1, p: 1, q: -2}
          - {m: 7, n: -1, p: 3, q: -1}
          - {m: 2, n: -19, p: 2, q: -3}
        let:
          A: (m * p + n) / (p - q)
        prompt: |
          The fraction
          $$\frac{@{poly([m, n])}}{@{poly([1, -p - q, p * q])}}$$
          is written in this form. What is $A$?
          $$\frac{A}{@{poly([1, -p])}} + \frac{B}{@{poly([1, -q])}}$$
        number:
          answer: A
          slips:
            - value: m - A
              why: That is $B$. After the fractions are cleared, $A$ is multiplied by the other denominator.
            - value: m * p + n
              why: That is the numerator at $x = @{p}$. It must be divided by the other factor's value, @{p - q}.
        verify: 'near((m * 9 + n) / (81 - 9 * (p + q) + p * q), answer / (9 - p) + (m - answer) / (9 - q))'
        steps:
          - title: Clear the fractions
            text: |
              The denominator is $@{factor(p)}@{factor(q)}$. Multiplying by it leaves each constant with the factor that it lacked.
              $$@{poly([m, n])} = A@{factor(q)} + B@{factor(p)}$$
          - title: Choose the input that removes the other constant
            text: |
              At $x = @{p}$, the $B$ term vanishes, leaving $@{m * p + n} = @{p - q}A$. So $A = @{A}$.
          - title: Check with the coefficient of x
            text: |
              Putting $x = @{q}$ gives $B = @{m - A}$. The two constants add up to @{m}, as the $x$ terms require.
        takeaway: To find the constant over a linear factor, clear the fractions and substitute that factor's zero.
      - id: terms-for-a-denominator
        title: The terms that a denominator needs
        skill: 6
        prompt: |
          Which form gives the partial fraction decomposition of this fraction, for suitable constants?
          $$\frac{5x + 8}{x^4 + 4x^2}$$
        choice:
          right: $\frac{A}{x} + \frac{B}{x^2} + \frac{Cx + D}{x^2 + 4}$
          wrong:
            - text: $\frac{A}{x^2} + \frac{Bx + C}{x^2 + 4}$
              why: That skips the first power of the repeated factor $x$. Without it, the combined numerator has no term in $x$ alone.
            - text: $\frac{A}{x} + \frac{B}{x^2} + \frac{C}{x^2 + 4}$
              why: That gives the quadratic only a constant numerator, so nothing can cancel the $x^3$ term that $A$ brings.
            - text: $\frac{A}{x} + \frac{B}{x^2} + \frac{C}{x + 2} + \frac{D}{x - 2}$
              why: That factors $x^2 + 4$ as if it were $x^2 - 4$. A sum of these squares has no real zeros.
        steps:
          - title: Factor the denominator as far as real numbers allow
            text: |
              Taking out the common factor gives $x^2(x^2 + 4)$. The quadratic is always at least 4, so it does not split.
          - title: Give the repeated factor a term for each power
            text: |
              The factor $x$ appears twice, so it needs a constant over $x$ and another over $x^2$.
          - title: Give the quadratic a linear numerator
            text: |
              That makes four constants for a denominator of degree 4.
              $$\frac{A}{x} + \frac{B}{x^2} + \frac{Cx + D}{x^2 + 4}$$
        takeaway: Factor fully, and check that the form has as many constants as the denominator's degree.
      - id: divide-before-splitting
        title: A fraction with equal degrees
        skill: 5
        kind: chain
        variants:
          - {k: 2, r: 1, n: 4}
          - {k: 3, r: 2, n: 8}
          - {k: 2, r: 3, n: 6}
        let:
          R: k * r^2 + n
          A: R / (2 * r)
        prompt: |
          Which expression is equal to this fraction?
          $$\frac{@{k}x^2 + @{n}}{x^2 - @{r^2}}$$
        choice:
          right:
            value: '[k, A, -A]'
            text: $@{k} + \frac{@{A}}{x - @{r}} - \frac{@{A}}{x + @{r}}$
          wrong:
            - value: '[0, A, -A]'
              text: $\frac{@{A}}{x - @{r}} - \frac{@{A}}{x + @{r}}$
              why: That skips the division. These terms fade to 0 for large $x$, but the original approaches @{k}.
            - value: '[k, -A, A]'
              text: $@{k} - \frac{@{A}}{x - @{r}} + \frac{@{A}}{x + @{r}}$
              why: That swaps the constants. Substituting $x = @{r}$ gives the one over $x - @{r}$.
            - value: '[k, R, -R]'
              text: $@{k} + \frac{@{R}}{x - @{r}} - \frac{@{R}}{x + @{r}}$
              why: That uses the remainder as each constant, without dividing by the other factor's value.
        verify: 'near(answer[1] + answer[2] / (7 - r) + answer[3] / (7 + r), (k * 49 + n) / (49 - r^2))'
        steps:
          - title: Compare the degrees before splitting
            text: |
              They are equal, so divide. The numerator is $@{k}(x^2 - @{r^2}) + @{R}$, which makes the fraction
              $$@{k} + \frac{@{R}}{(x - @{r})(x + @{r})}$$
          - title: Set up the remainder's decomposition
            text: |
              Put $A$ over $x - @{r}$ and $B$ over $x + @{r}$, and clear the fractions.
              $$@{R} = A(x + @{r}) + B(x - @{r})$$
          - title: Substitute the two zeros
            text: |
              At $x = @{r}$, we get $@{R} = @{2 * r}A$. At $x = -@{r}$, we get $@{R} = -@{2 * r}B$. With the quotient in front, the result is
              $$@{k} + \frac{@{A}}{x - @{r}} - \frac{@{A}}{x + @{r}}$$
        takeaway: If the numerator's degree is not lower than the denominator's, divide first and keep the quotient.
      - id: hidden-constant-of-a-square
        title: A decomposition with a repeated factor
        skill: 6
        kind: chain
        variants:
          - {a: 5, b: -7, c: 8, r: 2}
          - {a: 2, b: 5, c: 27, r: 3}
          - {a: 7, b: 4, c: 12, r: -2}
        let:
          A: c / r^2
          C: (a * r^2 + b * r + c) / r
        prompt: |
          The fraction
          $$\frac{@{poly([a, b, c])}}{x@{factor(r)}^2}$$
          is split into these three terms. What is $B$?
          $$\frac{A}{x} + \frac{B}{@{poly([1, -r])}} + \frac{C}{@{factor(r)}^2}$$
        number:
          answer: a - A
          slips:
            - value: C
              why: Substituting $x = @{r}$ gives the constant over the highest power, which is $C$.
            - value: a
              why: That gives the whole $x^2$ coefficient to $B$. The $A$ term contains an $x^2$ too.
        verify: 'row(t) = [1 / t, 1 / (t - r), 1 / (t - r)^2]; g(t) = (a * t^2 + b * t + c) / (t * (t - r)^2); near(answer, flatten(lusolve([row(5), row(6), row(7)], [g(5), g(6), g(7)]))[2])'
        steps:
          - title: Multiply through by the whole denominator
            text: |
              For every $x$, the numerator $@{poly([a, b, c])}$ must equal
              $$A@{factor(r)}^2 + Bx@{factor(r)} + Cx$$
          - title: Take what a zero of the denominator offers
            text: |
              At $x = 0$, we get $@{c} = @{r^2}A$, so $A = @{A}$. The $B$ term vanishes at both zeros, so neither can reveal it.
          - title: Compare the coefficients of the square
            text: |
              Only the $A$ and $B$ terms contain $x^2$, so $A + B = @{a}$.
              $$B = @{a} - @{A} = @{a - A}$$
        takeaway: Substituting a repeated zero finds only the constant over the highest power, so compare coefficients for the lower ones.
      - id: numerator-over-a-quadratic
        title: The numerator over a quadratic factor
        skill: 6
        kind: chain
        variants:
          - {a: 5, b: -1, c: 6, r: 1, k: 4}
          - {a: 4, b: 3, c: -7, r: 2, k: 1}
          - {a: 1, b: 7, c: 4, r: 1, k: 2}
        let:
          N: a * r^2 + b * r + c
          A: N / (r^2 + k)
          B: a - A
          C: b + r * B
        prompt: |
          When this fraction is split into partial fractions, what is the numerator over $x^2 + @{k}$?
          $$\frac{@{poly([a, b, c])}}{(x - @{r})(x^2 + @{k})}$$
        choice:
          show: $@{poly(it)}$
          right: {value: '[B, C]'}
          wrong:
            - value: '[B, b]'
              why: That takes $C$ as the whole coefficient of $x$. Multiplying $Bx$ by $-@{r}$ gives an $x$ term too.
            - value: '[B, b - r * B]'
              why: That moves the $B$ term across the equation for the $x$ coefficients without changing its sign.
            - value: '[a, b + r * a]'
              why: That gives the whole $x^2$ coefficient to $B$, forgetting the $x^2$ in $A(x^2 + @{k})$.
        verify: 'g(t) = (a * t^2 + b * t + c - (answer[1] * t + answer[2]) * (t - r)) / (t^2 + k); near(g(5), g(8)) and near(g(5), g(-3))'
        steps:
          - title: Set up the form and clear the fractions
            text: |
              Put $A$ over the linear factor and $Bx + C$ over the quadratic. The given numerator must then equal
              $$A(x^2 + @{k}) + (Bx + C)(x - @{r})$$
          - title: Substitute the one real zero
            text: |
              At $x = @{r}$, the numerator is @{N}. So $@{N} = @{r^2 + k}A$, and $A = @{A}$.
          - title: Compare coefficients for the other two
            text: |
              The $x^2$ terms give $A + B = @{a}$, so $B = @{B}$. The $x$ terms give $C @{term(-r, "B")} = @{b}$, so $C = @{C}$.
          - title: Check with the constant terms
            text: |
              They come to $@{A}(@{k}) - @{r}(@{C}) = @{c}$, as they should. The numerator is $@{poly([B, C])}$.
        takeaway: Use real zeros first, compare coefficients for the remaining constants, and keep one comparison as a check.
