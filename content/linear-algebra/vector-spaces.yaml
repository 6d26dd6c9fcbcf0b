skills:
  - Recognize a subspace
  - Test for linear independence
  - Find a basis of a column space
  - Find a basis of a null space
  - Use the rank-nullity theorem
  - Find coordinates in a basis
lessons:
  - id: subspaces-and-independence
    title: Subspaces and Independence
    cards:
      - title: A set you cannot escape
        text: |
          A **subspace** contains the zero vector, and it is closed under addition and under multiplication by any scalar, negative ones included.

          In three dimensions, the subspaces are the origin, the lines and planes through it, and the whole space. To show that a set is not one, a single escaping sum or multiple is enough.
      - title: No vector is spare
        text: |
          Vectors are **independent** when the only combination of them that gives zero has all its weights zero. Otherwise, one of them can be built from the others.

          To test them, put them in the columns of a matrix and look for a pivot in every column. An independent set that spans a space is a **basis**, and its size is the **dimension**.
    problems:
      - id: which-test-fails
        title: Four subsets of the plane
        skill: 1
        prompt: |
          Match each set of points $(x, y)$ to its description.
        match:
          - left: $y = 3x$
            right: A subspace
            why: It is a line through the origin.
          - left: $x + y = 1$
            right: Lacks the zero vector
            why: The origin gives a sum of 0.
          - left: $xy = 0$
            right: Closed under scaling, not adding
            why: It holds $(1, 0)$ and $(0, 1)$, but not their sum.
          - left: $x \ge 0$
            right: Closed under adding, not scaling
            why: It holds $(1, 0)$, but not its negative.
        steps:
          - title: Try the zero vector
            text: |
              It satisfies every condition except $x + y = 1$.
          - title: Try a negative multiple
            text: |
              Multiplying $(1, 0)$ by −1 leaves the half-plane $x \ge 0$.
          - title: Try a sum
            text: |
              The set $xy = 0$ is the two axes, and adding one vector from each leaves it. The line $y = 3x$ passes all three tests.
        takeaway: Containing zero is the quickest test for a subspace, but it is not the only one.
      - id: subspace-of-matrices
        title: Sets of matrices
        skill: 1
        kind: chain
        prompt: |
          Which condition picks out a subspace of the real $2 \times 2$ matrices?
        choice:
          right: $A^T = -A$
          wrong:
            - text: $\det A = 0$
              why: Two singular matrices can add up to the identity.
            - text: $\det A \ne 0$
              why: The zero matrix is left out.
            - text: $A^2 = A$
              why: The identity satisfies it, but twice the identity does not.
        steps:
          - title: Test the nonlinear conditions on simple matrices
            text: |
              The diagonal matrices with entries 1, 0 and 0, 1 are singular, but their sum $I$ is not. Also, $I^2 = I$ while $(2I)^2 \ne 2I$.
          - title: Check for the zero matrix
            text: |
              It is not invertible, so that set fails. It does equal minus its transpose.
          - title: Prove closure for the survivor
            text: |
              If $A$ and $B$ qualify, then $(sA + tB)^T = -sA - tB$, so the combination does too.
        takeaway: Linear conditions with zero on the right always define subspaces.
      - id: independent-by-inspection
        title: Independence at a glance
        skill: 2
        prompt: |
          Which list of vectors is linearly independent?
        choice:
          right: $(1, 2, 3),\ (2, 4, 5)$
          wrong:
            - text: $(1, 2),\ (3, 5),\ (4, 1)$
              why: Three vectors with two entries each cannot all have pivots.
            - text: $(1, 0, 2),\ (0, 0, 0)$
              why: Any weight on the zero vector gives zero.
            - text: $(2, -4, 6),\ (-3, 6, -9)$
              why: The second is −1.5 times the first.
        steps:
          - title: Look for lists that fail automatically
            text: |
              One has more vectors than entries, and one includes the zero vector.
          - title: Use the test for a pair
            text: |
              Two nonzero vectors are dependent only if one is a multiple of the other. The ratios −3/2, 6/(−4) and −9/6 all agree.
          - title: Check the last pair in every entry
            text: |
              Doubling $(1, 2, 3)$ ends in 6, not 5, so that pair is independent.
        takeaway: A list is dependent if it holds zero, holds a repeated direction, or has more vectors than dimensions.
      - id: dependent-polynomials
        title: Three polynomials
        skill: 2
        kind: chain
        variants:
          - {a: 2, b: 3, c: 3, d: 10}
          - {a: 4, b: -2, c: 2, d: 3}
          - {a: -1, b: 5, c: 4, d: -1}
        let:
          w: d - a * c
        prompt: |
          For which $k$ are these polynomials linearly dependent?
          $$1 @{term(a, "t")}, \quad t @{term(b, "t^2")}$$
          $$@{c} @{term(d, "t")} + kt^2$$
        number:
          answer: b * w
          slips:
            - value: b * d
              why: The first polynomial supplies some of the $t$ term.
        verify: abs(det([[1, a, 0], [0, 1, b], [c, d, answer]])) < 1e-9
        steps:
          - title: Decide which polynomial would have to be spare
            text: |
              The first two are not multiples of each other. So the third must be a combination of them.
          - title: Match the lower coefficients
            text: |
              The constant needs a weight of @{c} on the first. The $t$ term then needs $@{d} - @{par(a * c)} = @{w}$ on the second.
          - title: Match the square
            text: |
              Only the second has one, so $k = @{w}(@{b}) = @{b * w}$.
        takeaway: Polynomials behave exactly like their lists of coefficients.
      - id: combinations-of-independent
        title: New vectors from independent ones
        skill: 2
        kind: chain
        variants:
          - {a: 2, b: 3}
          - {a: 4, b: -2}
          - {a: 5, b: 3}
        prompt: |
          The vectors $\mathbf{u}$, $\mathbf{v}$ and $\mathbf{w}$ are independent. For which $k$ are these three dependent?
          $$\mathbf{u} + @{a}\mathbf{v}, \quad \mathbf{v} @{signed(b)}\mathbf{w}, \quad \mathbf{u} + k\mathbf{w}$$
        number:
          answer: -a * b
          slips:
            - value: a * b
              why: The second vector has to be subtracted to cancel $\mathbf{v}$.
        verify: abs(det([[1, a, 0], [0, 1, b], [1, 0, answer]])) < 1e-9
        steps:
          - title: Try to build the third from the other two
            text: |
              Independence lets us compare the coefficients of $\mathbf{u}$, $\mathbf{v}$ and $\mathbf{w}$ separately. For $\mathbf{u}$, we need exactly one of the first vector.
          - title: Cancel what the third lacks
            text: |
              To remove $\mathbf{v}$, subtract @{a} times the second.
          - title: See what remains
            text: |
              The result is $\mathbf{u} @{signed(-a * b)}\mathbf{w}$, so $k = @{-a * b}$.
        takeaway: Independent vectors act like coordinate axes, so their coefficients can be compared one by one.
  - id: column-and-null-spaces
    title: Column Space and Null Space
    cards:
      - title: What a matrix can produce
        text: |
          The **column space** of $A$ is the span of its columns, which is the set of all outputs $A\mathbf{x}$. Its dimension is the **rank**.

          Row reduction shows **which** columns have pivots, but it changes the columns themselves. For a basis, go back and take those columns from the original matrix.
      - title: What a matrix wipes out
        text: |
          The **null space** holds all the solutions of $A\mathbf{x} = \mathbf{0}$. For a basis, set one free variable to 1 and the others to 0, solve for the pivot variables, and repeat for each free variable.

          The single equation $x + 6y = 0$ gives the single basis vector $(-6, 1)$.
    problems:
      - id: pick-the-columns
        title: Columns that form a basis
        skill: 3
        prompt: |
          Which columns form a basis for the column space?
          $$\begin{bmatrix} 1 & 3 & 1 & 2 \\ 2 & 6 & 3 & 4 \\ 1 & 3 & 2 & 2 \end{bmatrix}$$
        choice:
          right: Columns 1 and 3
          wrong:
            - text: Columns 1 and 2
              why: The second is three times the first.
            - text: Columns 1, 3 and 4
              why: They span the space, but the fourth is twice the first.
            - text: Columns 2 and 4
              why: Both lie along the first column, so they miss the third.
        steps:
          - title: Clear the first column
            text: |
              Rows 2 and 3 both become $(0, 0, 1, 0)$.
          - title: Finish the echelon form
            text: |
              One more subtraction empties the last row.
              $$\begin{bmatrix} 1 & 3 & 1 & 2 \\ 0 & 0 & 1 & 0 \\ 0 & 0 & 0 & 0 \end{bmatrix}$$
          - title: Locate the pivots
            text: |
              They are in columns 1 and 3, so those original columns form a basis.
        takeaway: A pivot marks a column that is not a combination of the earlier ones.
      - id: rank-one-line
        title: A column space that is a line
        skill: 3
        variants:
          - {b: 3, m: 2}
          - {b: -2, m: 4}
          - {b: 5, m: -3}
        prompt: |
          Which vector is a basis for the column space of this matrix?
          $$@{mat([[1, b], [m, m * b]])}$$
        choice:
          show: '$(@{it})$'
          right: {value: '[1, m]'}
          wrong:
            - value: '[1, 0]'
              why: That is a column of the reduced matrix, whose column space is different.
            - value: '[1, b]'
              why: That spans the rows.
            - value: '[-b, 1]'
              why: That spans the null space.
        verify: det([answer, [[1, b], [m, m * b]] * [2, 7]]) == 0
        steps:
          - title: Compare the two columns
            text: |
              The second is @{b} times the first, so it adds no new direction.
          - title: Describe every output
            text: |
              An input $(x, y)$ gives $x @{term(b, "y")}$ times the first column.
          - title: Name the basis
            text: |
              The outputs fill the line through $(1, @{m})$.
        takeaway: Take basis columns from the original matrix, since row operations move the column space.
      - id: rebuild-a-column
        title: Rebuilding a missing column
        skill: 3
        kind: chain
        variants:
          - {p: 2, q: -1, u: [1, 4, 3], v: [2, 1, 5]}
          - {p: 3, q: 2, u: [2, 0, -1], v: [1, 3, 4]}
          - {p: -2, q: 4, u: [3, 1, 2], v: [0, 2, 3]}
        prompt: |
          Column 1 of $A$ is $(@{u})$ and column 3 is $(@{v})$. The reduced row echelon form of $A$ is below. What is the last entry of column 4 of $A$?
          $$@{mat([[1, 5, 0, p], [0, 0, 1, q], [0, 0, 0, 0]])}$$
        number:
          answer: p * u[3] + q * v[3]
          slips:
            - value: 0
              why: That is the entry after reduction, not before.
        verify: dot([u[3], 5 * u[3], v[3], answer], [-p, 0, -q, 1]) == 0
        steps:
          - title: Identify a basis of the column space
            text: |
              The pivots are in columns 1 and 3, which are the two that we know.
          - title: Read the recipe for the last column
            text: |
              Reduction keeps the relations among columns.
              $$\mathbf{a}_4 = @{lincomb([p, q], ["\mathbf{a}_1", "\mathbf{a}_3"])}$$
          - title: Follow it with the original columns
            text: |
              That gives $(@{p * u + q * v})$, whose last entry is @{p * u[3] + q * v[3]}.
        takeaway: The pivot columns and the reduced form together determine the whole matrix.
      - id: null-direction
        title: A basis for a null space
        skill: 4
        variants:
          - {b: 2, c: 7, k: 3}
          - {b: 3, c: 1, k: 2}
          - {b: -1, c: 5, k: 4}
        prompt: |
          Which vector spans the null space?
          $$@{mat([[1, b, c], [2, 2 * b + 1, 2 * c + k]])}$$
        choice:
          show: '$(@{it})$'
          right: {value: '[b * k - c, -k, 1]'}
          wrong:
            - value: '[-c, -k, 1]'
              why: The first equation involves $y$ as well.
            - value: '[c - b * k, k, 1]'
              why: The entries of the reduced column change sign when you solve.
            - value: '[b * k - c, -k, 0]'
              why: The free variable was set to 1, and belongs in the vector.
        verify: '[[1, b, c], [2, 2 * b + 1, 2 * c + k]] * answer == [0, 0]'
        steps:
          - title: Reduce the matrix
            text: |
              Subtracting twice row 1 turns row 2 into $(0, 1, @{k})$. So $z$ is free.
          - title: Set the free variable to 1
            text: |
              Row 2 then gives $y = -@{k}$.
          - title: Solve the first row
            text: |
              It says $x @{signed(-b * k)} + @{c} = 0$. The vector is $(@{[b * k - c, -k, 1]})$.
        takeaway: Each free variable supplies one basis vector of the null space.
      - id: spot-null-vectors
        title: Null vectors from column facts
        skill: 4
        prompt: |
          Each statement is about a different matrix with columns $\mathbf{a}$, $\mathbf{b}$, $\mathbf{c}$ and rank 2. Match it to a basis for that matrix's null space.
        match:
          - left: $\mathbf{c} = \mathbf{a} + 2\mathbf{b}$
            right: $(1, 2, -1)$
            why: Moving $\mathbf{c}$ across gives it weight −1.
          - left: $\mathbf{b}$ is the average of $\mathbf{a}$ and $\mathbf{c}$
            right: $(1, -2, 1)$
            why: The outer columns add up to twice the middle one.
          - left: $\mathbf{a} = 2\mathbf{b}$
            right: $(1, -2, 0)$
            why: The third column is not involved.
          - left: $\mathbf{b} = \mathbf{0}$
            right: $(0, 1, 0)$
            why: That input picks out the zero column.
        steps:
          - title: Say what a null vector is
            text: |
              It is a list of weights for which $x\mathbf{a} + y\mathbf{b} + z\mathbf{c} = \mathbf{0}$.
          - title: Move each statement to one side
            text: |
              The average, for example, becomes $\mathbf{a} - 2\mathbf{b} + \mathbf{c} = \mathbf{0}$, with weights $(1, -2, 1)$.
          - title: Check that one vector is enough
            text: |
              Three columns and two pivots leave one free variable, so each null space is a line.
        takeaway: A null vector is a record of a dependence among the columns.
  - id: dimension-and-coordinates
    title: Dimension and Coordinates
    cards:
      - title: Rank plus nullity
        text: |
          Every column either has a pivot or belongs to a free variable. So the rank and the **nullity**, which is the dimension of the null space, add up to the number of **columns**.

          The rows span the **row space**, which has the same dimension as the column space, so $A$ and $A^T$ have equal rank.
      - title: An address in a basis
        text: |
          A basis builds each vector in exactly one way. The weights, in order, are that vector's **coordinates**.

          In the basis $(1, 1)$, $(1, -1)$, the vector $(7, 3)$ has coordinates $(5, 2)$, because it is five of the first plus two of the second. Finding coordinates means solving a linear system.
    problems:
      - id: four-dimensions
        title: Dimensions around one matrix
        skill: 5
        variants:
          - {m: 5, n: 9, r: 3}
          - {m: 8, n: 6, r: 5}
        prompt: |
          $A$ has @{m} rows, @{n} columns and rank @{r}. Match each space to its dimension.
        match:
          - left: Row space of $A$
            right: '@{r}'
            why: There is one independent row for each pivot.
          - left: Null space of $A$
            right: '@{n - r}'
            why: That many columns have no pivot.
          - left: Null space of $A^T$
            right: '@{m - r}'
            why: The transpose has @{m} columns and the same rank.
        steps:
          - title: Start from the pivots
            text: |
              There are @{r}, so both the rows and the columns span spaces of dimension @{r}.
          - title: Count the free columns
            text: |
              The nullity of $A$ is $@{n} - @{r} = @{n - r}$.
          - title: Repeat for the transpose
            text: |
              Its columns are the @{m} rows of $A$, so its nullity is $@{m} - @{r} = @{m - r}$.
        takeaway: Subtract the rank from the number of columns of whichever matrix you are using.
      - id: conditions-on-outputs
        title: Conditions for a solution
        skill: 5
        kind: chain
        variants:
          - {m: 7, n: 9, k: 4}
          - {m: 11, n: 8, k: 3}
          - {m: 7, n: 11, k: 8}
        prompt: |
          $A$ is $@{m} \times @{n}$, and the solutions of $A\mathbf{x} = \mathbf{0}$ form a space of dimension @{k}.

          How many independent linear conditions must $\mathbf{b}$ satisfy for $A\mathbf{x} = \mathbf{b}$ to be solvable?
        number:
          answer: m - n + k
          slips:
            - value: n - k
              why: That is the rank, the dimension of the right sides that work.
        verify: (m - answer) + k == n
        steps:
          - title: Find the rank
            text: |
              Of the @{n} columns, @{k} are free, so @{n - k} have pivots.
          - title: Count the zero rows in echelon form
            text: |
              There are $@{m} - @{n - k} = @{m - n + k}$.
          - title: Interpret them
            text: |
              Each needs a combination of the entries of $\mathbf{b}$ to vanish, which makes @{m - n + k} conditions.
        takeaway: Columns without pivots give freedom, and rows without pivots give conditions.
      - id: polynomials-with-roots
        title: Polynomials with given roots
        skill: 5
        kind: chain
        variants:
          - {d: 5, k: 2}
          - {d: 9, k: 3}
          - {d: 6, k: 4}
        prompt: |
          Consider the polynomials of degree at most @{d} that are zero at each of the points @{1:k}. What is the dimension of this space?
        number:
          answer: d + 1 - k
          slips:
            - value: d - k
              why: With the constant term, there are @{d + 1} coefficients.
        verify: answer == countOf(f(j) = j + k <= d, 0, d)
        steps:
          - title: Size the whole space
            text: |
              The powers from 0 to @{d} form a basis, so there are @{d + 1} unknown coefficients.
          - title: Find the rank of the conditions
            text: |
              Each point gives a linear equation. All @{k} are independent, since a polynomial of this degree can take any values at those points.
          - title: Apply rank-nullity
            text: |
              The solutions have dimension $@{d + 1} - @{k} = @{d + 1 - k}$.
        takeaway: Each independent linear condition removes one dimension.
      - id: from-coordinates
        title: A vector from its coordinates
        skill: 6
        variants:
          - {u: [2, 1], v: [3, 2], c: [4, -1]}
          - {u: [1, 3], v: [2, 7], c: [3, 2]}
          - {u: [3, 1], v: [5, 2], c: [-2, 3]}
        let:
          P: transpose([u, v])
        prompt: |
          In the ordered basis $(@{u})$, $(@{v})$, a vector has coordinates $(@{c})$. What is the vector?
        choice:
          show: '$(@{it})$'
          right: {value: P * c}
          wrong:
            - value: round(inv(P) * c)
              why: That treats the given pair as the vector, and finds its coordinates.
            - value: transpose(P) * c
              why: That takes dot products with the basis vectors, in place of combining them.
            - value: c[2] * u + c[1] * v
              why: The first coordinate belongs with the first basis vector.
        verify: near(det([answer, v]) / det([u, v]), c[1]) and near(det([u, answer]) / det([u, v]), c[2])
        steps:
          - title: Read the coordinates as instructions
            text: |
              They ask for @{c[1]} of the first basis vector and @{c[2]} of the second.
          - title: Scale each basis vector
            text: |
              That gives $(@{c[1] * u})$ and $(@{c[2] * v})$.
          - title: Add the parts
            text: |
              The vector is $(@{P * c})$.
        takeaway: Going from coordinates to a vector needs only multiplication, with no system to solve.
      - id: shifted-polynomial-basis
        title: Coordinates of a polynomial
        skill: 6
        kind: chain
        variants:
          - {a: 3, b: 2, c: 5, h: 1}
          - {a: 2, b: -3, c: 1, h: 2}
          - {a: 4, b: -7, c: 6, h: 3}
        prompt: |
          Find the **second** coordinate of $@{poly([a, b, c], "t")}$ in this ordered basis.
          $$1, \quad t - @{h}, \quad (t - @{h})^2$$
        number:
          answer: b + 2 * a * h
          slips:
            - value: b
              why: The squared basis polynomial contributes a $t$ term too.
            - value: b - 2 * a * h
              why: That contribution is negative, so it must be made up by adding.
        verify: near(answer, slope(f(t) = a * t^2 + b * t + c, h))
        steps:
          - title: Start with the highest power
            text: |
              Only the third basis polynomial has $t^2$, so its weight is @{a}.
          - title: Subtract that part
            text: |
              It equals $@{poly([a, -2 * a * h, a * h^2], "t")}$, and leaves
              $$@{poly([b + 2 * a * h, c - a * h^2], "t")}$$
          - title: Match the next power
            text: |
              Of the other two, only $t - @{h}$ has a $t$ term. So its weight is @{b + 2 * a * h}.
        takeaway: When a basis has one polynomial of each degree, find the coordinates from the top down.
