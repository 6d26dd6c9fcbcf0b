skills:
  - Write a system as an augmented matrix
  - Reach reduced row echelon form
  - Count solutions from the pivots
  - Find when a system is inconsistent
  - Describe a solution set with vectors
  - Write a vector as a linear combination
lessons:
  - id: row-reduction
    title: Row Reduction
    cards:
      - title: Keep only the numbers
        text: |
          An **augmented matrix** has one row for each equation, one column for each variable, and a last column for the right sides.

          Three row operations leave the solutions unchanged: swap two rows, multiply a row by a nonzero number, or add a multiple of one row to another. They also keep every relation among the columns, so a column that is twice another stays twice that one.
      - title: The reduced form
        text: |
          The first nonzero entry of a row is its **pivot**. In **echelon form**, the pivots step to the right and zero rows come last. In **reduced row echelon form**, each pivot is also a 1, and the only nonzero entry in its column.
          $$\begin{bmatrix} 1 & 0 & 8 \\ 0 & 1 & 9 \end{bmatrix}$$
          As an augmented matrix, this one simply says $x = 8$ and $y = 9$.
    problems:
      - id: row-of-an-equation
        title: An equation as a row
        skill: 1
        variants:
          - {a: 2, c: 5, k: 7}
          - {a: 4, c: 3, k: 1}
          - {a: 6, c: 2, k: 9}
        prompt: |
          A system has the variables $x$, $y$ and $z$, in that order. Which row of its augmented matrix stands for this equation?
          $$@{c}z + @{k} = @{a}x$$
        choice:
          show: '$@{mat([it])}$'
          right: {value: '[a, 0, -c, k]'}
          wrong:
            - value: '[a, 0, c, k]'
              why: The term in $z$ changes sign when it moves across.
            - value: '[a, -c, 0, k]'
              why: The second column belongs to $y$, even when $y$ is absent.
            - value: '[a, 0, -c, -k]'
              why: The constant stays on its own side of the equation, with its own sign.
        verify: answer[1] * (c + k) / a + answer[2] * 5 + answer[3] == answer[4]
        steps:
          - title: Gather the variables on one side
            text: |
              Subtracting $@{c}z$ gives $@{a}x - @{c}z = @{k}$.
          - title: Give every variable a coefficient
            text: |
              The missing one needs a zero to hold its column, so the coefficients are @{[a, 0, -c]}.
          - title: Put the right side last
            text: |
              The row is $@{mat([[a, 0, -c, k]])}$.
        takeaway: Line up the variables in a fixed order before dropping their names.
      - id: parabola-rows
        title: Conditions on a parabola
        skill: 1
        kind: chain
        prompt: |
          The unknowns are $a$, $b$ and $c$ in $p(t) = a + bt + ct^2$. Match each condition to its row of the augmented matrix.
        match:
          - left: $p(2) = 3$
            right: $[1,\ 2,\ 4 \mid 3]$
            why: Putting in 2 gives $a + 2b + 4c$.
          - left: $p(3) = 2$
            right: $[1,\ 3,\ 9 \mid 2]$
            why: Putting in 3 gives $a + 3b + 9c$.
          - left: $p(2) = p(3)$
            right: $[0,\ 1,\ 5 \mid 0]$
            why: Subtracting the two values cancels $a$.
          - left: $p(2) = p(0) + 3$
            right: $[0,\ 2,\ 4 \mid 3]$
            why: The value at zero is $a$, which cancels.
        steps:
          - title: Substitute each input
            text: |
              The powers of $t$ become the coefficients, so $p(2) = a + 2b + 4c$ and $p(3) = a + 3b + 9c$.
          - title: Write the conditions that give a value
            text: |
              Their rows are those coefficients, followed by the value.
          - title: Collect the unknowns in the other two
            text: |
              They become $b + 5c = 0$ and $2b + 4c = 3$.
        takeaway: Fitting a polynomial is a linear problem in its coefficients.
      - id: reduce-two-rows
        title: Reducing a small matrix
        skill: 2
        variants:
          - {b: 2, m: 3, d: 2, x: 5, y: -1}
          - {b: -1, m: 2, d: 3, x: 4, y: 2}
          - {b: 3, m: 2, d: -2, x: -2, y: 3}
        let:
          r: x + b * y
        prompt: |
          Find the reduced row echelon form.
          $$@{mat([[1, b, r], [m, m * b + d, m * r + d * y]])}$$
        choice:
          show: '$@{mat(it)}$'
          right: {value: '[[1, 0, x], [0, 1, y]]'}
          wrong:
            - value: '[[1, b, r], [0, 1, y]]'
              why: The entry above the second pivot has not been cleared.
            - value: '[[1, 0, r], [0, 1, y]]'
              why: A row operation must be applied to the last column too.
            - value: '[[1, 0, r + b * y], [0, 1, y]]'
              why: The last column was changed with the wrong sign.
        verify: answer[1, 2] == 0 and answer[1, 3] + b * answer[2, 3] == x + b * y
        steps:
          - title: Clear below the first pivot
            text: |
              Subtract @{m} times row 1 from row 2.
              $$@{mat([[1, b, r], [0, d, d * y]])}$$
          - title: Scale the second pivot to 1
            text: |
              Divide row 2 by @{d}.
              $$@{mat([[1, b, r], [0, 1, y]])}$$
          - title: Clear above it
            text: |
              Add @{-b} times row 2 to row 1.
              $$@{mat([[1, 0, x], [0, 1, y]])}$$
        takeaway: Work down to reach echelon form, then back up to reduce it.
      - id: three-equations
        title: Three equations
        skill: 2
        variants:
          - {s: [3, -1, 2]}
          - {s: [-2, 4, 1]}
          - {s: [5, 2, -3]}
        let:
          b: '[[1, 1, 2], [2, 3, 3], [1, 3, 3]] * s'
        prompt: |
          This is the augmented matrix of a system in $x$, $y$ and $z$. Reduce it to find $x$.
          $$@{mat([[1, 1, 2, b[1]], [2, 3, 3, b[2]], [1, 3, 3, b[3]]])}$$
        number:
          answer: s[1]
          slips:
            - value: s[3]
              why: That is $z$, the first value that elimination reveals.
        verify: answer == dot([2, 3, 3], s) - dot([1, 3, 3], s)
        steps:
          - title: Clear the first column
            text: |
              Subtract twice row 1 from row 2, and row 1 from row 3. The lower rows become
              $$@{mat([[0, 1, -1, s[2] - s[3]], [0, 2, 1, 2 * s[2] + s[3]]])}$$
          - title: Clear the second column
            text: |
              Subtracting twice the new row 2 from row 3 leaves $3z = @{3 * s[3]}$, so $z = @{s[3]}$.
          - title: Work back up
            text: |
              Row 2 gives $y = @{s[2]}$, and row 1 gives
              $$x = @{b[1]} - @{par(s[2])} - 2(@{s[3]}) = @{s[1]}$$
        takeaway: Elimination finds the last variable first, and back substitution finds the rest.
      - id: column-relation
        title: An entry of the reduced form
        skill: 2
        kind: chain
        variants:
          - {p: 6, q: -4, r: 2}
          - {p: -3, q: 12, r: 3}
          - {p: 10, q: -25, r: 5}
        prompt: |
          A matrix has three columns. The first two are not multiples of each other, and
          $$@{lincomb([p, q, r], ["\mathbf{a}_1", "\mathbf{a}_2", "\mathbf{a}_3"])} = \mathbf{0}$$
          What is in row 2, column 3 of its reduced row echelon form?
        number:
          answer: -q / r
          slips:
            - value: q / r
              why: The sign changes when you solve for the third column.
        verify: q * 1 + r * answer == 0
        steps:
          - title: Recall what row operations preserve
            text: |
              They keep the solutions of $A\mathbf{x} = \mathbf{0}$. So the reduced columns obey the same relation.
          - title: Solve for the third column
            text: |
              Divide by @{r} and rearrange.
              $$\mathbf{a}_3 = @{lincomb([-p / r, -q / r], ["\mathbf{a}_1", "\mathbf{a}_2"])}$$
          - title: Use the form of the pivot columns
            text: |
              The first two both get pivots, and reduce to a lone 1 in row 1 and a lone 1 in row 2. So the third simply lists these weights, and its second entry is @{-q / r}.
        takeaway: A nonpivot column of the reduced form shows how to build that column from the pivot columns.
  - id: how-many-solutions
    title: None, One or Many
    cards:
      - title: Read the pivots
        text: |
          In echelon form, a pivot in the **last** column of an augmented matrix says that zero equals a nonzero number. The system is then **inconsistent**, with no solution.

          Otherwise, each variable whose column has no pivot is **free**. With no free variable there is one solution, and with any there are infinitely many.
      - title: Systems with a parameter
        text: |
          Eliminate as usual and carry the parameter along, but never divide by an expression that could be zero.

          Suppose that the last row says $(k - 1)y = 5$. For most values of $k$ it determines $y$. For $k = 1$ the left side vanishes while the right does not, so there is no solution.
    problems:
      - id: read-echelon-forms
        title: Four echelon forms
        skill: 3
        prompt: |
          The echelon form of an augmented matrix has 4 rows and 4 columns. Match its pivot columns to the solution set.
        match:
          - left: Columns 1, 2 and 3
            right: A single point
            why: Each of the three variables has a pivot.
          - left: Columns 1, 2 and 4
            right: Empty
            why: A pivot in the last column is a contradiction.
          - left: Columns 1 and 3
            right: A line
            why: Only the second variable is free.
          - left: Column 2 only
            right: A plane
            why: The first and third variables are free.
        steps:
          - title: Check the last column
            text: |
              Column 4 holds the right sides. A pivot there rules out every solution, even though a variable has no pivot.
          - title: Count the free variables in the other cases
            text: |
              There are three variables, so three, two and one pivots leave zero, one and two free.
          - title: Turn those counts into shapes
            text: |
              Each free variable adds a direction, which gives a point, a line and a plane.
        takeaway: Test for consistency before counting free variables.
      - id: wide-system
        title: More unknowns than equations
        skill: 3
        variants:
          - {m: 3, n: 5}
          - {m: 4, n: 7}
        prompt: |
          A real linear system has @{m} equations and @{n} unknowns. How many solutions can it have?
        choice:
          right: None, or infinitely many
          wrong:
            - text: Always infinitely many
              why: Even two equations can contradict each other.
            - text: One, or infinitely many
              why: A single solution would need a pivot for each of the @{n} unknowns.
            - text: None, one, or infinitely many
              why: With at most @{m} pivots, some variable is always free.
        steps:
          - title: Bound the number of pivots
            text: |
              Each row has at most one, so at least @{n - m} variables are free.
          - title: See what that means for a consistent system
            text: |
              Any solution can be varied, so there is never just one.
          - title: Ask whether it has to be consistent
            text: |
              It does not. Two equations may have the same left side and different right sides.
        takeaway: Too few equations rule out uniqueness, but they do not guarantee a solution.
      - id: parallel-lines
        title: A coefficient that spoils a system
        skill: 4
        variants:
          - {b: 3, m: 2, r: 4, s: 5}
          - {b: -2, m: 4, r: 1, s: 7}
          - {b: 5, m: 3, r: 2, s: 1}
        prompt: |
          For which $k$ does this system have no solution?
          $$\begin{aligned} x @{term(b, "y")} &= @{r} \\ @{m}x + ky &= @{s} \end{aligned}$$
        number:
          answer: m * b
          slips:
            - value: -m * b
              why: The coefficient left after elimination is $k @{signed(-m * b)}$, and that must be zero.
        verify: det([[1, b], [m, answer]]) == 0 and m * r != s
        steps:
          - title: Eliminate the first variable
            text: |
              Subtract @{m} times the first equation from the second.
              $$(k @{signed(-m * b)})y = @{s - m * r}$$
          - title: Find when the pivot disappears
            text: |
              The coefficient is zero at $k = @{m * b}$. Any other value gives one solution.
          - title: Check the right side
            text: |
              It is @{s - m * r}, not zero, so no $y$ can work.
        takeaway: A system is inconsistent when a left side vanishes and its right side does not.
      - id: two-special-values
        title: Two special values
        skill: 4
        kind: chain
        variants:
          - {r: 3, c: 2}
          - {r: -4, c: 1}
          - {r: 5, c: 3}
        prompt: |
          For which $k$ is the system with this augmented matrix inconsistent?
          $$\begin{bmatrix} 1 & 2 & @{c} \\ 1 & k^2 - @{r^2 - 2} & k @{signed(c - r)} \end{bmatrix}$$
        number:
          answer: -r
          slips:
            - value: r
              why: That makes the two rows identical, so there are infinitely many solutions.
        verify: answer^2 - (r^2 - 2) == 2 and answer + c - r != c
        steps:
          - title: Subtract the first row from the second
            text: |
              The new row says
              $$(k^2 - @{r^2})y = k @{signed(-r)}$$
          - title: Find every value that kills the pivot
            text: |
              They are @{r} and @{-r}.
          - title: Test each on the right side
            text: |
              At @{r} the right side is zero too, which leaves $y$ free. At @{-r} it is @{-2 * r}, a contradiction.
        takeaway: Values that remove a pivot must each be tested against the right side.
      - id: condition-on-right-side
        title: The only right side that works
        skill: 4
        kind: chain
        variants:
          - {p: 2, q: 3, u: 4, v: 1}
          - {p: 3, q: -2, u: 5, v: 4}
          - {p: 4, q: 2, u: -1, v: 6}
        prompt: |
          This augmented matrix gives an inconsistent system for every value of $h$ except one. Which one?
          $$\begin{bmatrix} 1 & 2 & 1 & @{u} \\ 0 & 1 & 3 & @{v} \\ @{p} & @{2 * p + q} & @{p + 3 * q} & h \end{bmatrix}$$
        number:
          answer: p * u + q * v
          slips:
            - value: p * u
              why: The second elimination step changes the right side too.
        verify: answer == p * (u - 2 * v) + (2 * p + q) * v
        steps:
          - title: Clear the first entry of the last row
            text: |
              Subtracting @{p} times row 1 leaves the coefficients @{[0, q, 3 * q]}, with right side $h @{signed(-p * u)}$.
          - title: Clear the next entry
            text: |
              Subtracting @{q} times row 2 wipes out all the coefficients, and leaves $h @{signed(-p * u - q * v)}$ on the right.
          - title: Avoid the contradiction
            text: |
              That must be zero, so $h = @{p * u + q * v}$.
        takeaway: Any relation among the left sides must also hold among the right sides.
  - id: vectors-of-solutions
    title: Solutions as Vectors
    cards:
      - title: A point plus directions
        text: |
          To write solutions in **parametric vector form**, solve for each pivot variable in terms of the free ones, and separate the constants from the multiples of each parameter.

          The equation $x + 3y = 7$ gives $(7, 0) + t(-3, 1)$. The first vector is one solution, and the direction solves the same equation with zero on the right.
      - title: Mixing columns
        text: |
          A **linear combination** of vectors is a sum of multiples of them, and their **span** is the set of all such combinations.

          Asking whether $\mathbf{b}$ is in the span is a linear system. Put the given vectors in the columns, put $\mathbf{b}$ last, and solve for the weights. In short, this is $A\mathbf{x} = \mathbf{b}$, where $A\mathbf{x}$ combines the columns of $A$ with the weights in $\mathbf{x}$.
    problems:
      - id: line-of-solutions
        title: A line of solutions
        skill: 5
        variants:
          - {a: 2, b: -3, p: 5, q: 4}
          - {a: -4, b: 1, p: 2, q: 7}
          - {a: 3, b: 5, p: -1, q: 6}
        prompt: |
          Find all solutions $(x, y, z)$ of the system with this augmented matrix.
          $$@{mat([[1, 0, a, p], [0, 1, b, q]])}$$
        choice:
          show: '$(@{it[1:3]}) + t(@{it[4:6]})$'
          right: {value: '[p, q, 0, -a, -b, 1]'}
          wrong:
            - value: '[p, q, 0, a, b, 1]'
              why: The terms in $z$ change sign when they move to the right.
            - value: '[p, q, 0, -a, -b, 0]'
              why: The free variable itself equals $t$.
            - value: '[-a, -b, 1, p, q, 0]'
              why: The constants give the fixed point, not the direction.
        verify: '[[1, 0, a], [0, 1, b]] * (answer[1:3] + 2 * answer[4:6]) == [p, q]'
        steps:
          - title: Name the free variable
            text: |
              The third column has no pivot, so let $z = t$.
          - title: Solve for the pivot variables
            text: |
              The rows give $x = @{p} @{term(-a, "t")}$ and $y = @{q} @{term(-b, "t")}$.
          - title: Separate the constants from the parameter
            text: |
              The solutions are $(@{[p, q, 0]}) + t(@{[-a, -b, 1]})$.
        takeaway: The direction for a free variable has a 1 in that variable's own place.
      - id: another-solution
        title: A third solution from two
        skill: 5
        kind: chain
        variants:
          - {u: [1, 2, 0], v: [3, 1, 4]}
          - {u: [2, -1, 3], v: [1, 1, 5]}
          - {u: [0, 4, 1], v: [2, 3, -1]}
        prompt: |
          Both $(@{u})$ and $(@{v})$ solve $A\mathbf{x} = \mathbf{b}$, where $\mathbf{b} \ne \mathbf{0}$. Which vector must also solve it?
        choice:
          show: '$(@{it})$'
          right: {value: 2 * v - u}
          wrong:
            - value: u + v
              why: The sum is sent to $2\mathbf{b}$.
            - value: v - u
              why: The difference is sent to $\mathbf{0}$.
            - value: 3 * u
              why: Tripling a solution triples the right side.
        verify: norm(cross(answer - u, answer - v)) == 0
        steps:
          - title: Find a vector that the matrix sends to zero
            text: |
              The two solutions have the same output, so their difference $(@{v - u})$ will do.
          - title: Describe a family of solutions
            text: |
              Adding any multiple of it to a solution leaves the output unchanged.
              $$(@{u}) + t(@{v - u})$$
          - title: Look for a member of the family
            text: |
              Taking $t = 2$ gives $(@{2 * v - u})$.
        takeaway: Solutions of a system differ by solutions of its homogeneous version.
      - id: largest-flow
        title: The range of a free variable
        skill: 5
        kind: chain
        variants:
          - {a: 70, b: 20, c: 30}
          - {a: 90, b: 35, c: 10}
          - {a: 60, b: 15, c: 50}
        prompt: |
          Four traffic flows, none negative, satisfy these equations. What is the largest possible $x_1$?
          $$\begin{aligned} x_1 + x_4 &= @{a} \\ x_2 - x_4 &= @{c} \\ x_2 - x_3 &= @{b + c} \end{aligned}$$
        number:
          answer: a - b
          slips:
            - value: a
              why: That sets $x_4$ to zero, which would make $x_3$ negative.
        run:
          python: print(max(p for p in range(200) for q in range(200) if p + q == @{a} and q + @{c} >= @{b + c}))
        steps:
          - title: Write every flow in terms of one parameter
            text: |
              With $x_4 = t$, we get $x_1 = @{a} - t$, then $x_2 = t + @{c}$, then $x_3 = x_2 - @{b + c} = t - @{b}$.
          - title: Keep all the flows nonnegative
            text: |
              That confines the parameter to $@{b} \le t \le @{a}$.
          - title: Pick the end that helps
            text: |
              The flow $x_1$ is largest when $t$ is smallest: $@{a} - @{b} = @{a - b}$.
        takeaway: Real constraints can cut a line of solutions down to a segment.
      - id: find-the-weights
        title: Weights of a combination
        skill: 6
        variants:
          - {m: 2, p: 3, q: 1, c: 4, d: -1}
          - {m: 3, p: 2, q: 4, c: -2, d: 5}
          - {m: 4, p: -1, q: 2, c: 3, d: 2}
        let:
          b: c * [1, m] + d * [p, q]
        prompt: |
          Find $c$.
          $$c@{mat([1, m])} + d@{mat([p, q])} = @{mat(b)}$$
        number:
          answer: c
          slips:
            - value: d
              why: That is the weight of the second vector.
        verify: det([[c + d * p - answer, p], [c * m + d * q - answer * m, q]]) == 0
        steps:
          - title: Write one equation for each component
            text: |
              They are $c @{term(p, "d")} = @{b[1]}$ and $@{m}c @{term(q, "d")} = @{b[2]}$.
          - title: Eliminate the first weight
            text: |
              The second minus @{m} times the first gives $@{coef(q - m * p, "d")} = @{b[2] - m * b[1]}$, so $d = @{d}$.
          - title: Substitute back
            text: |
              Then $c = @{b[1]} - @{par(p * d)} = @{c}$.
        takeaway: A vector equation is a linear system whose unknowns are the weights.
      - id: into-the-plane
        title: Landing in a span
        skill: 6
        kind: chain
        variants:
          - {s: 2, t: 5, a: 3, b: 8}
          - {s: -1, t: 4, a: 2, b: 7}
          - {s: 3, t: 2, a: 4, b: 5}
        let:
          d: b - 2 * a
        prompt: |
          For which $h$ is $(@{a}, @{b}, h)$ in the span of $(1, 2, @{s})$ and $(0, 1, @{t})$?
        number:
          answer: a * s + d * t
          slips:
            - value: a * s + b * t
              why: The first vector contributes to the second component too.
        verify: dot(cross([1, 2, s], [0, 1, t]), [a, b, answer]) == 0
        steps:
          - title: Use the component that only one vector can supply
            text: |
              The first component forces a weight of @{a} on the first vector.
          - title: Fix the other weight
            text: |
              That puts @{2 * a} in the second component, so the other weight is $@{b} - @{2 * a} = @{d}$.
          - title: See what the last component must be
            text: |
              No freedom is left: $h = @{a}(@{s}) + @{par(d)}(@{t}) = @{a * s + d * t}$.
        takeaway: Two vectors in space span at most a plane, so a third component cannot be chosen freely.
