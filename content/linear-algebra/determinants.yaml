skills:
  - Expand a determinant by cofactors
  - Follow a determinant through row operations
  - Use the rules for products, inverses and multiples
  - Find when a matrix is singular
  - Apply Cramer's rule
  - Measure area and volume
lessons:
  - id: computing-determinants
    title: Computing Determinants
    cards:
      - title: Cofactor expansion
        text: |
          A two-by-two determinant is $ad - bc$. For a larger one, pick any row or column. Multiply each entry by its **minor**, the determinant left when that entry's row and column are deleted.

          Add the results with signs that follow a checkerboard, starting with a plus at the top left.
      - title: Three operations, three effects
        text: |
          Swapping two rows changes the sign of a determinant. Multiplying one row by $k$ multiplies it by $k$. Adding a multiple of one row to another leaves it alone. The same three rules hold for columns.

          The determinant of a triangular matrix is the product of its diagonal. So elimination is the quick way to handle a large matrix.
    problems:
      - id: full-expansion
        title: A three-by-three determinant
        skill: 1
        variants:
          - {A: [[2, 1, 3], [4, 1, 2], [1, 5, 2]]}
          - {A: [[3, 2, 1], [1, 4, -2], [2, 1, 5]]}
          - {A: [[1, 4, 2], [3, -1, 1], [2, 2, 5]]}
        let:
          p: A[2, 2] * A[3, 3] - A[2, 3] * A[3, 2]
          q: A[2, 1] * A[3, 3] - A[2, 3] * A[3, 1]
          r: A[2, 1] * A[3, 2] - A[2, 2] * A[3, 1]
          D: A[1, 1] * p - A[1, 2] * q + A[1, 3] * r
        prompt: |
          Evaluate the determinant.
          $$@{mat(A, "vmatrix")}$$
        number:
          answer: D
          slips:
            - value: D + 2 * A[1, 2] * q
              why: The middle term of the first row is subtracted.
        verify: near(answer, det(A))
        steps:
          - title: Find the minor of each entry in the first row
            text: |
              Cover that entry's row and column each time.
              $$\begin{aligned} @{A[2, 2]}(@{A[3, 3]}) - @{par(A[2, 3])}(@{A[3, 2]}) &= @{p} \\ @{A[2, 1]}(@{A[3, 3]}) - @{par(A[2, 3])}(@{A[3, 1]}) &= @{q} \\ @{A[2, 1]}(@{A[3, 2]}) - @{par(A[2, 2])}(@{A[3, 1]}) &= @{r} \end{aligned}$$
          - title: Weight each minor by its entry
            text: |
              The products are @{A[1, 1] * p}, @{A[1, 2] * q} and @{A[1, 3] * r}.
          - title: Combine them with alternating signs
            text: |
              The pattern is plus, minus, plus.
              $$@{A[1, 1] * p} - @{par(A[1, 2] * q)} + @{par(A[1, 3] * r)} = @{D}$$
        takeaway: The sign of a cofactor comes from its position, whatever the sign of its entry.
      - id: choose-the-line
        title: A determinant with a shortcut
        skill: 1
        variants:
          - {k: 3, a: 4, b: 7, c: 2, d: 5}
          - {k: 5, a: 2, b: 6, c: 3, d: 4}
          - {k: 4, a: 8, b: 3, c: 5, d: 2}
        prompt: |
          Find the determinant with as little work as you can.
          $$@{mat([[a, 0, b], [c, 0, d], [17, k, 23]], "vmatrix")}$$
        choice:
          show: '@{it}'
          right: {value: -k * (a * d - b * c)}
          wrong:
            - value: k * (a * d - b * c)
              why: Row 3, column 2 is a minus square of the checkerboard.
            - value: 0
              why: A zero on the diagonal settles the matter only for a triangular matrix.
            - value: b * c - a * d
              why: That is the cofactor, which must still be multiplied by its entry.
        verify: near(answer, det([[a, 0, b], [c, 0, d], [17, k, 23]]))
        steps:
          - title: Pick the row or column with the most zeros
            text: |
              In column 2, only the @{k} contributes.
          - title: Evaluate its minor
            text: |
              Deleting row 3 and column 2 leaves $@{a}(@{d}) - @{b}(@{c}) = @{a * d - b * c}$.
          - title: Attach the entry and its sign
            text: |
              The row and column numbers have an odd sum, so the sign is minus.
              $$-@{k}(@{a * d - b * c}) = @{-k * (a * d - b * c)}$$
        takeaway: Every row and column gives the same determinant, so choose the easiest.
      - id: effect-of-each-change
        title: Four changes to a matrix
        skill: 2
        variants:
          - {D: 5}
          - {D: 7}
        prompt: |
          A three-by-three matrix has determinant @{D}. Match each separate change to the new determinant.
        match:
          - left: Swap rows 1 and 3
            right: '@{-D}'
            why: One swap flips the sign.
          - left: Replace $R_2$ by $R_2 - 4R_1$
            right: '@{D}'
            why: The replaced row keeps a weight of 1.
          - left: Replace $R_2$ by $4R_2 - R_1$
            right: '@{4 * D}'
            why: The replaced row is scaled by 4 before the subtraction.
          - left: Replace $R_2$ by $4R_1$
            right: '0'
            why: Two rows are now proportional.
        steps:
          - title: Deal with the swap
            text: |
              It changes only the sign, giving @{-D}.
          - title: Find the weight on the row being replaced
            text: |
              In the three replacements, the old $R_2$ has weights 1, 4 and 0.
          - title: Scale by that weight alone
            text: |
              Multiples of other rows contribute nothing. The results are @{D}, @{4 * D} and 0.
        takeaway: When a row is replaced by a combination, only its own coefficient affects the determinant.
      - id: undo-the-reduction
        title: Working back from echelon form
        skill: 2
        kind: chain
        variants:
          - {k: 2, d: [1, 3, 4]}
          - {k: 3, d: [2, -1, 9]}
          - {k: 4, d: [2, 5, 2]}
        let:
          P: prod(d)
        prompt: |
          To reduce $A$, you swap two rows once, divide one row by @{k}, and add multiples of rows to other rows. The result is triangular, with diagonal entries @{d}. Find $\det A$.
        number:
          answer: -k * P
          slips:
            - value: -P / k
              why: The division has already happened, so it must be undone by multiplying.
            - value: k * P
              why: The swap changed the sign.
        verify: near(answer, det([[0, d[2], 1], [k * d[1], k, k], [0, 0, d[3]]]))
        steps:
          - title: Evaluate the final matrix
            text: |
              The product of its diagonal is @{P}.
          - title: Track what the operations did
            text: |
              The swap flipped the sign, the division divided by @{k}, and the additions did nothing.
              $$-\frac{\det A}{@{k}} = @{P}$$
          - title: Undo those effects
            text: |
              Multiplying by $-@{k}$ gives @{-k * P}.
        takeaway: Keep a record of swaps and scalings, and reverse their effects at the end.
      - id: constant-off-diagonal
        title: A large patterned determinant
        skill: 2
        kind: chain
        variants:
          - {a: 3, b: 1}
          - {a: 5, b: 2}
          - {a: 1, b: 2}
        prompt: |
          Use row operations to evaluate this determinant.
          $$@{mat([[a, b, b, b], [b, a, b, b], [b, b, a, b], [b, b, b, a]], "vmatrix")}$$
        number:
          answer: (a + 3 * b) * (a - b)^3
          slips:
            - value: (a - b)^3
              why: The factor taken out of the first row has been lost.
            - value: a^4 - b^4
              why: Subtracting one diagonal from the other works only for two-by-two matrices.
        verify: near(answer, det([[a, b, b, b], [b, a, b, b], [b, b, a, b], [b, b, b, a]]))
        steps:
          - title: Use the fact that the columns have equal sums
            text: |
              Adding the other rows to row 1 makes all its entries @{a + 3 * b}. Take that out as a factor, leaving a row of ones.
          - title: Clear the other rows with it
            text: |
              Subtract @{b} times the row of ones from each. The matrix becomes triangular, with diagonal @{[1, a - b, a - b, a - b]}.
          - title: Multiply the pieces
            text: |
              The determinant is $@{a + 3 * b} \times @{a - b}^3 = @{(a + 3 * b) * (a - b)^3}$.
        takeaway: When a matrix has a pattern, look for one operation that exposes a common factor.
  - id: rules-and-singularity
    title: Rules and Singular Matrices
    cards:
      - title: Determinants multiply
        text: |
          For square matrices, $\det(AB) = \det A \cdot \det B$. It follows that an inverse has the reciprocal determinant. A transpose has the same determinant as the original.

          Scaling a whole $n \times n$ matrix by $k$ scales all $n$ rows, so it multiplies the determinant by $k^n$. There is no such rule for sums.
      - title: Zero means no inverse
        text: |
          A square matrix is **singular** when it has no inverse, and that happens exactly when its determinant is zero.

          Then its columns are dependent, and it sends some nonzero vector to zero. For rows $(1, k)$ and $(2, 10)$, the determinant is $10 - 2k$, so only $k = 5$ makes the matrix singular.
    problems:
      - id: related-determinants
        title: Relatives of a matrix
        skill: 3
        prompt: |
          $A$ is $3 \times 3$, with determinant 4. Match each matrix to its determinant.
        match:
          - left: $2A$
            right: '32'
            why: Each of the three rows is doubled.
          - left: $-A$
            right: '−4'
            why: Three sign changes make one.
          - left: $A^TA$
            right: '16'
            why: Both factors have determinant 4.
          - left: $2A^{-1}$
            right: '2'
            why: The doubling gives 8, and the inverse gives one quarter.
        steps:
          - title: Turn each scalar into a factor
            text: |
              There are three rows, so a scalar is cubed. A 2 gives 8, and a −1 gives −1.
          - title: Replace each matrix by its determinant
            text: |
              $A$ and $A^T$ each give 4, while $A^{-1}$ gives $1/4$.
          - title: Multiply
            text: |
              The results are 32 for $2A$, −4 for $-A$, 16 for $A^TA$ and 2 for $2A^{-1}$.
        takeaway: A scalar comes out of a determinant once for each row.
      - id: recover-a-determinant
        title: One determinant from another
        skill: 3
        kind: chain
        variants:
          - {n: 3, k: 2, a: 3, b: 4}
          - {n: 2, k: 3, a: -4, b: 6}
          - {n: 4, k: 2, a: 5, b: -8}
        let:
          D: k^n * a^2 / b
        prompt: |
          $A$ and $B$ are $@{n} \times @{n}$, with $\det A = @{a}$ and $\det(@{k}A^2B^{-1}) = @{D}$. Find $\det B$.
        number:
          answer: b
          slips:
            - value: b / k^(n - 1)
              why: The scalar multiplies all @{n} rows.
        verify: near(answer * (k^n * a^2 / b), det(k * identity(n)) * a * a)
        steps:
          - title: Split the determinant over the product
            text: |
              The scalar gives $@{k}^@{n} = @{k^n}$, and the square gives $@{a}^2 = @{a^2}$.
          - title: Let the inverse divide
            text: |
              That turns the condition into an ordinary equation.
              $$\frac{@{k^n * a^2}}{\det B} = @{D}$$
          - title: Solve it
            text: |
              Dividing @{k^n * a^2} by @{D} gives @{b}.
        takeaway: Taking determinants turns a product of matrices into a product of numbers.
      - id: singular-corner
        title: An entry that removes the inverse
        skill: 4
        variants:
          - {a: 2, b: 3, c: 4}
          - {a: 5, b: 1, c: 3}
          - {a: 3, b: 4, c: 2}
        prompt: |
          For which $k$ is this matrix singular?
          $$\begin{bmatrix} 1 & @{a} & 0 \\ 0 & 1 & @{b} \\ 2 & @{c} & k \end{bmatrix}$$
        number:
          answer: b * c - 2 * a * b
          slips:
            - value: b * c + 2 * a * b
              why: The second minor is negative, and it is also subtracted.
        verify: abs(det([[1, a, 0], [0, 1, b], [2, c, answer]])) < 1e-9
        steps:
          - title: Expand along the first row
            text: |
              Its zero leaves only two terms.
              $$(k - @{b * c}) - @{a}(0 - @{2 * b})$$
          - title: Simplify
            text: |
              The determinant is $k + @{2 * a * b - b * c}$.
          - title: Apply the test for a singular matrix
            text: |
              That is zero when $k = @{b * c - 2 * a * b}$.
        takeaway: A determinant changes at a constant rate as any single entry changes.
      - id: nonzero-solutions
        title: When zero is not the only solution
        skill: 4
        kind: chain
        variants:
          - {r: 2, s: -3, b: 2, c: 3}
          - {r: 5, s: -4, b: 2, c: 10}
          - {r: 2, s: -6, b: 3, c: 4}
        let:
          h: -(r + s)
        prompt: |
          For which values of $k$ does this system have a solution other than $x = y = 0$?
          $$\begin{aligned} kx + @{b}y &= 0 \\ @{c}x + (k @{signed(h)})y &= 0 \end{aligned}$$
        choice:
          show: '@{it[1]} and @{it[2]}'
          right: {value: '[s, r]'}
          wrong:
            - value: '[-r, -s]'
              why: Those are the numbers in the factors. The roots have the opposite signs.
            - value: '[0, -h]'
              why: Those make a diagonal entry zero, but not the determinant.
            - value: '[c, b - h]'
              why: Each matches the rows in one column only, without making them proportional.
        verify: count(filter(answer, f(k) = k * (k - r - s) == b * c)) == 2
        steps:
          - title: Translate the requirement
            text: |
              An invertible matrix allows only the zero solution. So the determinant must vanish.
          - title: Write the determinant
            text: |
              It is $k(k @{signed(h)}) - @{b * c}$, which expands to $@{poly([1, h, -b * c], "k")}$.
          - title: Find its roots
            text: |
              It factors as $@{factor(s, "k")}@{factor(r, "k")}$, so $k$ is @{s} or @{r}.
        takeaway: A square homogeneous system has nonzero solutions exactly when its determinant is zero.
      - id: odd-skew-symmetric
        title: A matrix that transposing negates
        skill: 3
        kind: chain
        prompt: |
          A real $5 \times 5$ matrix has $A^T = -A$. What can be said about its determinant?
        choice:
          right: It must be 0
          wrong:
            - text: It must be 1 or −1
              why: That follows from $A^T = A^{-1}$, which is a different condition.
            - text: It must be negative
              why: No negative number equals its own opposite.
            - text: It can be any real number
              why: Negating five rows flips the sign, which restricts the value.
        steps:
          - title: Take the determinant of the left side
            text: |
              Transposing does not change it, so it is $\det A$.
          - title: Take the determinant of the right side
            text: |
              Five rows are negated, so it is $(-1)^5\det A$.
          - title: Compare them
            text: |
              The determinant equals its own negative, so it is 0.
        takeaway: Negating a matrix flips its determinant only when its size is odd.
  - id: using-determinants
    title: Solving and Measuring
    cards:
      - title: Cramer's rule
        text: |
          If $\det A$ is not zero, each unknown in $A\mathbf{x} = \mathbf{b}$ is a ratio of two determinants.
          $$x_j = \frac{\det A_j}{\det A}$$
          Here $A_j$ is $A$ with column $j$ replaced by $\mathbf{b}$. The rule is handy when you want only one unknown, or when the coefficients include letters.
      - title: Size and scale
        text: |
          The absolute value of a determinant is the area of the parallelogram, or the volume of the slanted box, that has the columns as its edges.

          A triangle on the same edges has half that area, and a tetrahedron has a sixth of that volume. The matrix scales every other area or volume by the same absolute value.
    problems:
      - id: cramer-two
        title: One unknown by determinants
        skill: 5
        variants:
          - {a: 3, b: 2, c: 4, d: 6, p: 5, q: 9}
          - {a: 5, b: 3, c: 2, d: 2, p: 4, q: 7}
          - {a: 2, b: 7, c: 3, d: 8, p: 3, q: 1}
        prompt: |
          Use Cramer's rule to find $y$.
          $$\begin{aligned} @{a}x + @{b}y &= @{p} \\ @{c}x + @{d}y &= @{q} \end{aligned}$$
        number:
          answer: (a * q - p * c) / (a * d - b * c)
          slips:
            - value: (p * d - b * q) / (a * d - b * c)
              why: Replacing the first column gives $x$.
        verify: near(c * (p - b * answer) / a + d * answer, q)
        steps:
          - title: Find the determinant of the coefficients
            text: |
              It is $@{a}(@{d}) - @{b}(@{c}) = @{a * d - b * c}$, so there is a single solution.
          - title: Put the right sides into the column of the wanted unknown
            text: |
              With the second column replaced, the determinant is $@{a}(@{q}) - @{p}(@{c}) = @{a * q - p * c}$.
          - title: Divide
            text: |
              The original determinant goes underneath.
              $$y = \frac{@{a * q - p * c}}{@{a * d - b * c}} = @{(a * q - p * c) / (a * d - b * c)}$$
        takeaway: Replace the column that belongs to the unknown you want.
      - id: cramer-out-of-order
        title: Columns in another order
        skill: 5
        kind: chain
        variants:
          - {D: 4, E: 12}
          - {D: -5, E: 10}
          - {D: 8, E: 20}
        prompt: |
          Three vectors satisfy $x\mathbf{u} + y\mathbf{v} + z\mathbf{w} = \mathbf{b}$. Find $y$, given that
          $$\det[\mathbf{u}, \mathbf{v}, \mathbf{w}] = @{D}$$
          $$\det[\mathbf{b}, \mathbf{u}, \mathbf{w}] = @{E}$$
        number:
          answer: -E / D
          slips:
            - value: E / D
              why: Cramer's rule needs $\mathbf{b}$ in the second place, which takes a swap.
        verify: near(det([[3, answer * D, 7], [1, 0, 0], [0, 0, 1]]), E)
        steps:
          - title: Write the determinant that Cramer's rule needs
            text: |
              Replacing $\mathbf{v}$ in its own position gives $\det[\mathbf{u}, \mathbf{b}, \mathbf{w}]$.
          - title: Relate it to the one given
            text: |
              They differ by one swap of columns, so it is @{-E}.
          - title: Form the ratio
            text: |
              Dividing by @{D} gives $y = @{-E / D}$.
        takeaway: In Cramer's rule, the right side must take the exact position of the column that it replaces.
      - id: triangle-area
        title: A triangle from its corners
        skill: 6
        variants:
          - {P: [1, 2], Q: [5, 3], R: [2, 7]}
          - {P: [2, 1], Q: [3, 6], R: [8, 3]}
          - {P: [-1, 3], Q: [4, 1], R: [2, 6]}
        let:
          u: Q - P
          v: R - P
          D: u[1] * v[2] - u[2] * v[1]
        prompt: |
          Find the area of the triangle with corners $(@{P})$, $(@{Q})$ and $(@{R})$.
        number:
          answer: abs(D) / 2
          slips:
            - value: abs(D)
              why: That is the whole parallelogram.
        verify: a = norm(Q - P); b = norm(R - Q); c = norm(P - R); s = (a + b + c) / 2; near(answer^2, s * (s - a) * (s - b) * (s - c))
        steps:
          - title: Find two edges from the same corner
            text: |
              Subtracting the first point from the others gives $(@{u})$ and $(@{v})$.
          - title: Take their determinant
            text: |
              It is $@{u[1]}(@{v[2]}) - @{v[1]}(@{u[2]}) = @{D}$.
          - title: Go from parallelogram to triangle
            text: |
              Half the absolute value is @{abs(D) / 2}.
        takeaway: Use edge vectors in an area determinant, not the corners themselves.
      - id: tetrahedron-volume
        title: A tetrahedron's volume
        skill: 6
        variants:
          - {a: 2, b: 3, c: 4, d: 2}
          - {a: 3, b: 3, c: 6, d: 4}
          - {a: 4, b: 6, c: 3, d: 5}
        let:
          D: 3 * a * c + b * d
        prompt: |
          A tetrahedron has corners at the origin, $(@{a}, @{b}, 0)$, $(0, 3, 1)$ and $(@{d}, 0, @{c})$. Find its volume.
        number:
          answer: D / 6
          slips:
            - value: D
              why: That is the slanted box with the same three edges.
            - value: D / 3
              why: The base is a triangle, which brings a further factor of one half.
        verify: n = cross([0, 3, 1], [d, 0, c]); near(answer, (norm(n) / 2) * abs(dot([a, b, 0], n / norm(n))) / 3)
        steps:
          - title: Put the edges from the origin into a determinant
            text: |
              Rows work as well as columns.
              $$@{mat([[a, b, 0], [0, 3, 1], [d, 0, c]], "vmatrix")}$$
          - title: Expand along the first row
            text: |
              The box has volume $@{a}(@{3 * c}) - @{b}(-@{d}) = @{D}$.
          - title: Take the tetrahedron's share
            text: |
              It has half the base, and a pyramid takes a third, so the volume is $@{D}/6 = @{D / 6}$.
        takeaway: A tetrahedron is one sixth of the box built on three of its edges.
      - id: area-after-two-maps
        title: A shape transformed twice
        skill: 6
        kind: chain
        variants:
          - {A: [[1, 2], [3, 4]], S: 5}
          - {A: [[2, 1], [3, 3]], S: 4}
          - {A: [[1, 3], [2, 1]], S: 3}
        let:
          D: A[1, 1] * A[2, 2] - A[1, 2] * A[2, 1]
        prompt: |
          A region has area @{S}. This matrix is applied to it, and then applied again to the result. What is the final area?
          $$@{mat(A)}$$
        number:
          answer: S * D^2
          slips:
            - value: S * abs(D)
              why: That is the area after one application.
        verify: near(answer, abs(det(A * A * [[S, 0], [0, 1]])))
        steps:
          - title: Find the determinant
            text: |
              It is $@{A[1, 1]}(@{A[2, 2]}) - @{A[1, 2]}(@{A[2, 1]}) = @{D}$.
          - title: Read it as a scale factor
            text: |
              Its sign only tells whether shapes are mirrored. Every area is multiplied by @{abs(D)}.
          - title: Apply the factor for each map
            text: |
              The area becomes $@{S} \times @{abs(D)} \times @{abs(D)} = @{S * D^2}$.
        takeaway: A linear map scales all areas by the same factor, whatever their shape.
