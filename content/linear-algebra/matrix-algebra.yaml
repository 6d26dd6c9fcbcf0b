skills:
  - Multiply matrices and vectors
  - Work with transposes and powers
  - Invert a matrix by elimination
  - Solve matrix equations in the right order
  - Link elementary matrices to row operations
  - Find and use an LU factorization
lessons:
  - id: products-and-transposes
    title: Products and Transposes
    cards:
      - title: A product mixes columns
        text: |
          The vector $A\mathbf{x}$ is a combination of the columns of $A$, with the entries of $\mathbf{x}$ as weights. Each column of $AB$ is $A$ times the matching column of $B$. So each entry is a row of $A$ times a column of $B$: multiply matching entries and add. An $m \times n$ matrix has $m$ rows and $n$ columns.

          Brackets can be moved, so $(AB)C = A(BC)$. Factors cannot be swapped, because $AB$ and $BA$ usually differ.
      - title: Flipping a matrix
        text: |
          The **transpose** $A^T$ turns the rows of $A$ into columns. It passes through sums unchanged, but it reverses the order of a product.
          $$(AB)^T = B^TA^T$$
          A matrix that equals its own transpose is **symmetric**. To test an expression for symmetry, transpose it and see whether the same expression comes back.
    problems:
      - id: matrix-times-vector
        title: A matrix times a vector
        skill: 1
        variants:
          - {A: [[2, -1], [4, 3]], v: [3, 2]}
          - {A: [[1, 5], [-2, 3]], v: [4, -1]}
          - {A: [[3, 2], [6, -4]], v: [-2, 5]}
        prompt: |
          Work out this vector.
          $$@{mat(A)}@{mat(v)}$$
        choice:
          show: '$(@{it})$'
          right: {value: A * v}
          wrong:
            - value: transpose(A) * v
              why: That combines the rows of the matrix, not its columns.
            - value: (A * [1, 1]) .* v
              why: That scales each whole row by one entry of the vector.
            - value: diag(A) .* v
              why: That uses only the diagonal.
        verify: near(inv(A) * answer, v)
        steps:
          - title: Weight the first column by the first entry
            text: |
              That gives $(@{A * [v[1], 0]})$.
          - title: Weight the second column by the second entry
            text: |
              That gives $(@{A * [0, v[2]]})$.
          - title: Add the weighted columns
            text: |
              Their sum is the product, $(@{A * v})$.
        takeaway: A matrix times a vector is a weighted sum of the matrix's columns.
      - id: cheapest-bracketing
        title: Where to put the brackets
        skill: 1
        kind: chain
        variants:
          - {m: 10, n: 2, p: 20, q: 5}
          - {m: 30, n: 4, p: 10, q: 2}
          - {m: 3, n: 20, p: 2, q: 10}
        let:
          L: m * n * p + m * p * q
          R: n * p * q + m * n * q
        prompt: |
          $A$ is $@{m} \times @{n}$, $B$ is $@{n} \times @{p}$ and $C$ is $@{p} \times @{q}$. Using the row-by-column rule and the better placing of brackets, how many scalar multiplications does $ABC$ take?
        number:
          answer: min(L, R)
          slips:
            - value: max(L, R)
              why: That is the cost of the worse bracketing.
        verify: near(answer, m * n * p * q * min(1 / q + 1 / n, 1 / m + 1 / p))
        steps:
          - title: Find the cost of one product
            text: |
              An $a \times b$ matrix times a $b \times c$ one has $ac$ entries, and each takes $b$ multiplications.
          - title: Cost both bracketings
            text: |
              For $(AB)C$ it is $@{m * n * p} + @{m * p * q} = @{L}$. For $A(BC)$ it is $@{n * p * q} + @{m * n * q} = @{R}$.
          - title: Choose the cheaper
            text: |
              Both give the same matrix, so @{min(L, R)} multiplications are enough.
        takeaway: Brackets do not change a matrix product, but they can change its cost greatly.
      - id: transpose-expressions
        title: Four transposes
        skill: 2
        prompt: |
          $A$ and $B$ are any square matrices of the same size. Match each expression to its equal.
        match:
          - left: $(AB^T)^T$
            right: $BA^T$
            why: The order reverses, and $B$ is transposed twice.
          - left: $(A^TB)^T$
            right: $B^TA$
            why: The order reverses, and $A$ is transposed twice.
          - left: $(B^TA^T)^T$
            right: $AB$
            why: Both transposes cancel as the order reverses.
          - left: $(BA)^T$
            right: $A^TB^T$
            why: Each factor gains a transpose as the order reverses.
        steps:
          - title: Reverse the factors and transpose each
            text: |
              For instance, $(AB^T)^T = (B^T)^TA^T$.
          - title: Cancel double transposes
            text: |
              Flipping twice restores a matrix, which leaves $BA^T$.
          - title: Treat the others the same way
            text: |
              They become $B^TA$, $AB$ and $A^TB^T$.
        takeaway: Transposing a product reverses it.
      - id: always-symmetric
        title: A matrix that must be symmetric
        skill: 2
        kind: chain
        prompt: |
          $A$ and $B$ are symmetric matrices of the same size. Which of these must be symmetric?
        choice:
          right: $ABA$
          wrong:
            - text: $AB$
              why: Its transpose is $BA$, which is the same only if the two commute.
            - text: $AB - BA$
              why: Its transpose is its negative.
            - text: $A^2B^2$
              why: Its transpose is $B^2A^2$, with the factors in the other order.
        steps:
          - title: See what transposing does to a product of symmetric factors
            text: |
              Each factor stays the same, so the product is simply written backward.
          - title: Reverse each candidate
            text: |
              $AB$ becomes $BA$, the difference becomes $BA - AB$, and $A^2B^2$ becomes $B^2A^2$.
          - title: Find the one that comes back unchanged
            text: |
              $ABA$ reads the same in both directions.
        takeaway: A product of symmetric matrices need not be symmetric.
      - id: power-of-an-outer-product
        title: A power with a shortcut
        skill: 2
        kind: chain
        variants:
          - {u: [1, 2, 1], v: [3, -1, 1], n: 6}
          - {u: [2, 1, -1], v: [1, 3, 2], n: 5}
          - {u: [1, 3, 2], v: [2, -2, 1], n: 4}
        let:
          s: dot(u, v)
        prompt: |
          Let $A = \mathbf{u}\mathbf{v}^T$, for the column vectors $\mathbf{u} = (@{u})$ and $\mathbf{v} = (@{v})$. Then $A^@{n} = cA$. Find $c$.
        number:
          answer: s^(n - 1)
          slips:
            - value: s^n
              why: There are only @{n - 1} joins between @{n} factors.
        verify: M = transpose([u]) * [v]; M^n == answer * M
        steps:
          - title: Regroup the square
            text: |
              Moving the brackets isolates a row times a column.
              $$A^2 = \mathbf{u}(\mathbf{v}^T\mathbf{u})\mathbf{v}^T$$
          - title: Evaluate the middle
            text: |
              It is the dot product, @{s}. A number can move to the front, so $A^2 = @{s}A$.
          - title: Repeat for each further factor
            text: |
              Then $c = @{s}^@{n - 1} = @{s^(n - 1)}$.
        takeaway: In a long product, look for a row next to a column, since together they are just a number.
  - id: inverses
    title: Undoing a Matrix
    cards:
      - title: Reduce beside the identity
        text: |
          The **inverse** of a square matrix satisfies $A^{-1}A = I$. To find it, write $A$ and $I$ side by side and row reduce.

          The operations that turn the left half into $I$ turn the right half into $A^{-1}$. If a row of zeros appears on the left, there is no inverse.
      - title: Same side, both sides
        text: |
          There is no matrix division. To remove a factor, multiply by its inverse on the side where it stands, and do that to both sides of the equation.

          So $AX = B$ gives $X = A^{-1}B$, while $XA = B$ gives $X = BA^{-1}$. Inverting a product reverses it, so $(AB)^{-1} = B^{-1}A^{-1}$.
    problems:
      - id: invert-two-by-two
        title: A small inverse
        skill: 3
        variants:
          - {b: 2, m: 3}
          - {b: 4, m: 2}
          - {b: 3, m: 5}
        let:
          d: m * b + 1
        prompt: |
          Use row reduction to find the inverse.
          $$@{mat([[1, b], [m, d]])}$$
        choice:
          show: '$@{mat(it)}$'
          right: {value: '[[d, -b], [-m, 1]]'}
          wrong:
            - value: '[[1, -b], [-m, 1]]'
              why: The second operation must use the updated second row.
            - value: '[[1, 0], [-m, 1]]'
              why: That stops before the entry above the second pivot is cleared.
            - value: '[[d, -m], [-b, 1]]'
              why: That is the transpose of the inverse.
        verify: answer * [[1, b], [m, m * b + 1]] == [[1, 0], [0, 1]]
        steps:
          - title: Attach the identity and clear the first column
            text: |
              Subtract @{m} times row 1 from row 2, right across.
              $$@{mat([[1, b, 1, 0], [0, 1, -m, 1]])}$$
          - title: Clear the second column
            text: |
              Subtract @{b} times the new row 2 from row 1.
              $$@{mat([[1, 0, d, -b], [0, 1, -m, 1]])}$$
          - title: Read the right half
            text: |
              The left half is now $I$, so the last two columns are the inverse.
        takeaway: The right half records the combined effect of all the row operations.
      - id: corner-of-an-inverse
        title: The corner of an inverse
        skill: 3
        variants:
          - {a: 2, b: 1, c: 4}
          - {a: 3, b: 5, c: -2}
          - {a: 5, b: 2, c: 3}
        prompt: |
          What is the entry in row 1, column 3 of the inverse of this matrix?
          $$@{mat([[1, a, b], [0, 1, c], [0, 0, 1]])}$$
        number:
          answer: a * c - b
          slips:
            - value: -b
              why: Clearing the @{a} in row 1 changes this entry again.
        verify: near(answer, inv([[1, a, b], [0, 1, c], [0, 0, 1]])[1, 3])
        steps:
          - title: Track only the column that is needed
            text: |
              The third column of the inverse starts as the third column of $I$, which is $(0, 0, 1)$.
          - title: Clear above the last pivot
            text: |
              Using row 3 on the rows above turns it into $(@{[-b, -c, 1]})$.
          - title: Clear above the middle pivot
            text: |
              Subtract @{a} times row 2 from row 1.
              $$@{-b} - @{a}(@{-c}) = @{a * c - b}$$
        takeaway: Each column of an inverse solves a system with one column of the identity on the right.
      - id: isolate-the-unknown
        title: Four matrix equations
        skill: 4
        prompt: |
          All the matrices are square and invertible. Match each equation to its solution $X$.
        match:
          - left: $AXB = C$
            right: $A^{-1}CB^{-1}$
            why: Each factor is removed from its own side.
          - left: $ABX = C$
            right: $B^{-1}A^{-1}C$
            why: The outer factor $A$ comes off before $B$ does.
          - left: $XAB = C$
            right: $CB^{-1}A^{-1}$
            why: Both inverses go on the right, starting with that of $B$.
          - left: $BXA = C$
            right: $B^{-1}CA^{-1}$
            why: Here $B$ is on the left and $A$ on the right.
        steps:
          - title: Note which side each factor is on
            text: |
              A factor to the left of $X$ ends up, inverted, to the left of $C$. The same goes for the right.
          - title: Peel from the outside
            text: |
              From $ABX = C$ we get $BX = A^{-1}C$, and then $X = B^{-1}A^{-1}C$.
          - title: Check by substituting
            text: |
              Each inverse should meet its own matrix, as in $(CB^{-1}A^{-1})AB = C$.
        takeaway: Only the outermost factor on either side can be canceled.
      - id: unknown-on-both-sides
        title: An unknown on both sides
        skill: 4
        kind: chain
        prompt: |
          Solve $XA = B + 2X$ for the square matrix $X$. Assume that the inverses shown exist.
        choice:
          right: $B(A - 2I)^{-1}$
          wrong:
            - text: $(A - 2I)^{-1}B$
              why: That solves $AX = B + 2X$, in which $A$ is on the left.
            - text: $B(A + 2I)^{-1}$
              why: The term $2X$ is subtracted when it moves across.
            - text: $B(A^{-1} - \tfrac12 I)$
              why: The inverse of a difference is not the difference of the inverses.
        steps:
          - title: Collect the unknown
            text: |
              Subtracting $2X$ gives $XA - 2X = B$.
          - title: Factor it out on its own side
            text: |
              A number cannot be subtracted from a matrix, so write $2X$ as $X(2I)$.
              $$X(A - 2I) = B$$
          - title: Remove the remaining factor
            text: |
              It stands on the right, so $X = B(A - 2I)^{-1}$.
        takeaway: Factoring a matrix out of a scalar multiple leaves an identity behind.
      - id: inverse-from-an-identity
        title: An inverse without elimination
        skill: 4
        kind: chain
        variants:
          - {p: 6, q: 2}
          - {p: 10, q: 4}
          - {p: 7, q: 5}
        prompt: |
          A square matrix, which is not a multiple of $I$, satisfies $A^2 - @{p}A + @{q}I = 0$. Its inverse can be written as $sA + tI$. Find $t$.
        number:
          answer: p / q
          slips:
            - value: -p / q
              why: The signs change when the terms in $A$ move across.
            - value: p
              why: That product gives $@{q}I$, so it still has to be divided by @{q}.
        verify: near(answer, inv([[0, -q], [1, p]])[1, 1])
        steps:
          - title: Isolate the identity
            text: |
              The equation says $@{q}I = @{p}A - A^2$.
          - title: Factor out the matrix
            text: |
              Dividing by @{q} then shows a product equal to $I$.
              $$I = A \cdot \frac{1}{@{q}}(@{p}I - A)$$
          - title: Read off the coefficient
            text: |
              The second factor is the inverse, so $t = @{p}/@{q} = @{p / q}$.
        takeaway: Any matrix whose product with a square matrix is the identity is its inverse.
  - id: elimination-as-matrices
    title: Elimination as a Product
    cards:
      - title: Elementary matrices
        text: |
          Apply one row operation to the identity, and you get an **elementary matrix**. Multiplying any matrix by it on the left performs that same operation.

          Several operations stack up from right to left, so $E_2E_1A$ does $E_1$ first. The inverse of an elementary matrix is the one that undoes its operation.
      - title: The LU factorization
        text: |
          If elimination needs no swaps, then $A = LU$. Here $U$ is the echelon form, and $L$ is lower triangular with ones on its diagonal.

          Subtracting 7 times row 1 from row 2 puts a 7 in row 2, column 1 of $L$. To solve $A\mathbf{x} = \mathbf{b}$, solve $L\mathbf{y} = \mathbf{b}$ and then $U\mathbf{x} = \mathbf{y}$.
    problems:
      - id: name-the-operation
        title: What each matrix does
        skill: 5
        variants:
          - {k: 3}
          - {k: 5}
        prompt: |
          Each matrix multiplies $A$ on the left. Match it to its effect.
        match:
          - left: $@{mat([[1, k], [0, 1]])}$
            right: Adds @{k} times row 2 to row 1
            why: Its first row is the one that differs from the identity.
          - left: $@{mat([[1, 0], [k, 1]])}$
            right: Adds @{k} times row 1 to row 2
            why: Its second row takes @{k} of row 1 and one of row 2.
          - left: $@{mat([[1, 0], [0, k]])}$
            right: Multiplies row 2 by @{k}
            why: The changed entry is on the diagonal.
          - left: $@{mat([[0, 1], [1, 0]])}$
            right: Swaps the two rows
            why: It is the identity with its rows exchanged.
        steps:
          - title: Compare each matrix with the identity
            text: |
              The row that differs is the row of $A$ that will change.
          - title: Read that row as a recipe
            text: |
              Its entries say how much of each old row to take. So $(1, @{k})$ means row 1 plus @{k} times row 2.
          - title: Read the other recipes
            text: |
              The row $(0, @{k})$ only scales row 2, and a first row of $(0, 1)$ brings row 2 to the top.
        takeaway: An elementary matrix does to any matrix what was done to the identity to make it.
      - id: two-operations
        title: Two operations in one matrix
        skill: 5
        kind: chain
        variants:
          - {a: 2, b: 3}
          - {a: 4, b: 5}
          - {a: 3, b: 7}
        prompt: |
          Multiplying by $E$ on the left subtracts @{a} times row 1 from row 2, and then subtracts @{b} times the new row 2 from row 3.

          What is the entry in row 3, column 1 of $E$?
        number:
          answer: a * b
          slips:
            - value: 0
              why: The new row 2 contains some of row 1, and passes it on.
            - value: -a * b
              why: A negative entry is being subtracted.
        verify: answer == inv([[1, 0, 0], [a, 1, 0], [0, b, 1]])[3, 1]
        steps:
          - title: Start from the identity
            text: |
              Since $EI = E$, doing both operations to $I$ produces $E$.
          - title: Do the first operation
            text: |
              Row 2 becomes $(@{-a}, 1, 0)$.
          - title: Do the second
            text: |
              Row 3 becomes $(@{a * b}, @{-b}, 1)$, so the entry is @{a * b}.
        takeaway: Later row operations act on rows that earlier ones have already changed.
      - id: last-multiplier
        title: An entry of the lower factor
        skill: 6
        variants:
          - {a: 2, b: 3, c: 4}
          - {a: 3, b: 2, c: -2}
          - {a: 4, b: 5, c: 3}
        let:
          A: '[[1, 0, 0], [a, 1, 0], [b, c, 1]] * [[1, 2, 1], [0, 2, 1], [0, 0, 3]]'
        prompt: |
          This matrix equals $LU$, where $L$ has ones on its diagonal. Find the entry in row 3, column 2 of $L$.
          $$@{mat(A)}$$
        number:
          answer: c
          slips:
            - value: -c
              why: The lower factor stores the multiple that was subtracted, with no change of sign.
        verify: near(answer, det([[1, 2], [b, 2 * b + 2 * c]]) / det([[1, 2], [a, 2 * a + 2]]))
        steps:
          - title: Eliminate the first column
            text: |
              The multipliers are @{a} and @{b}.
              $$@{mat([[1, 2, 1], [0, 2, 1], [0, 2 * c, c + 3]])}$$
          - title: Find the next multiplier from the updated rows
            text: |
              Divide the entry to be cleared by the pivot above it: $@{2 * c}/2 = @{c}$.
          - title: Store each multiplier where it made a zero
            text: |
              That builds the lower factor.
              $$L = @{mat([[1, 0, 0], [a, 1, 0], [b, c, 1]])}$$
        takeaway: Each multiplier comes from the matrix as it stands at that stage.
      - id: upper-factor
        title: The upper factor
        skill: 6
        variants:
          - {p: 2, b: 5, m: 3, d: 4}
          - {p: 3, b: 2, m: 4, d: -1}
          - {p: 4, b: -3, m: 2, d: 7}
        prompt: |
          Factor this matrix as $LU$, with ones on the diagonal of $L$. What is $U$?
          $$@{mat([[p, b], [m * p, m * b + d]])}$$
        choice:
          show: '$@{mat([[p, b], [0, it]])}$'
          right: {value: d}
          wrong:
            - value: m * b + d
              why: That erases the lower left entry without changing the rest of its row.
            - value: 2 * m * b + d
              why: That adds the multiple of row 1 in the second column.
            - value: m * b + d - m * p * b
              why: The multiplier is the entry divided by the pivot, not the entry itself.
        verify: near(p * answer, det([[p, b], [m * p, m * b + d]]))
        steps:
          - title: Find the multiplier
            text: |
              It is $@{m * p}/@{p} = @{m}$.
          - title: Apply it to the whole second row
            text: |
              The last entry becomes $@{m * b + d} - @{m}(@{b}) = @{d}$.
          - title: Leave the pivots unscaled
            text: |
              The ones belong to $L$.
              $$U = @{mat([[p, b], [0, d]])}$$
        takeaway: The upper factor is the echelon form reached without scaling or swapping.
      - id: solve-with-factors
        title: Solving with the factors
        skill: 6
        kind: chain
        variants:
          - {m: 3, p: 2, b: 1, d: 4, x: 3, y: 2}
          - {m: 2, p: 3, b: 4, d: 5, x: -2, y: 3}
          - {m: 4, p: 5, b: 2, d: 3, x: 4, y: -1}
        let:
          r: p * x + b * y
        prompt: |
          Find $x_1$ without multiplying the two matrices together.
          $$@{mat([[1, 0], [m, 1]])}@{mat([[p, b], [0, d]])}\mathbf{x} = @{mat([r, m * r + d * y])}$$
        number:
          answer: x
          slips:
            - value: r
              why: That is the first entry of the intermediate vector.
        verify: near(answer, (inv([[p, b], [m * p, m * b + d]]) * [p * x + b * y, m * (p * x + b * y) + d * y])[1])
        steps:
          - title: Solve the lower system from the top down
            text: |
              Call the factors $L$ and $U$, and write $\mathbf{y}$ for $U\mathbf{x}$. Then $y_1 = @{r}$, and
              $$y_2 = @{m * r + d * y} - @{m}(@{r}) = @{d * y}$$
          - title: Solve the upper system from the bottom up
            text: |
              Its last row says $@{d}x_2 = @{d * y}$, so $x_2 = @{y}$.
          - title: Finish with its first row
            text: |
              It says $@{p}x_1 @{signed(b * y)} = @{r}$, so $x_1 = @{x}$.
        takeaway: With the factors known, each new right side costs only two triangular solves.
