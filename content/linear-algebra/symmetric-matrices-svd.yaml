skills:
  - Diagonalize a symmetric matrix orthogonally
  - Use a spectral decomposition
  - Write the matrix of a quadratic form
  - Classify a quadratic form
  - Find singular values
  - Build a best rank-one approximation
lessons:
  - id: spectral-theorem
    title: The Spectral Theorem
    cards:
      - title: The best-behaved matrices
        text: |
          A real symmetric matrix has only real eigenvalues, and eigenvectors with different eigenvalues are orthogonal. It always has a full orthonormal basis of eigenvectors.

          Put them in the columns of $Q$. Such a matrix is called **orthogonal**, and its inverse is just its transpose. So $A = QDQ^T$.
      - title: A sum of projections
        text: |
          For a unit vector $\mathbf{q}$, the matrix $\mathbf{q}\mathbf{q}^T$ projects onto its line. A symmetric matrix is a sum of these projections, each weighted by its eigenvalue.
          $$A = \lambda_1\mathbf{q}_1\mathbf{q}_1^T + \lambda_2\mathbf{q}_2\mathbf{q}_2^T$$
          This is its **spectral decomposition**. To square or invert the matrix, do that to the eigenvalues and leave the projections alone.
    problems:
      - id: the-other-eigenvector
        title: A second eigenvector for free
        skill: 1
        variants:
          - {u: [1, 2, 3], p: 4, q: 1}
          - {u: [3, -1, 2], p: 2, q: 12}
          - {u: [2, 5, -1], p: 1, q: 1}
        let:
          t: u[1] * p + u[2] * q
        prompt: |
          A real symmetric matrix has the eigenvector $(@{u})$ with eigenvalue 4, and the eigenvector $(@{p}, @{q}, k)$ with eigenvalue 9. Find $k$.
        number:
          answer: -t / u[3]
          slips:
            - value: t / u[3]
              why: With that sign, the dot product is @{2 * t}.
        verify: near((9 * identity(3) - 5 * transpose([u]) * [u] / dot(u, u)) * [p, q, answer], 9 * [p, q, answer])
        steps:
          - title: Use the symmetry
            text: |
              The eigenvalues differ, so the two eigenvectors must be orthogonal.
          - title: Write out their dot product
            text: |
              The known entries contribute $@{u[1]}(@{p}) + @{par(u[2])}(@{q}) = @{t}$.
          - title: Make the last entry cancel that
            text: |
              We need $@{coef(u[3], "k")} = @{-t}$, so $k$ is @{-t / u[3]}.
        takeaway: For a symmetric matrix, different eigenvalues force perpendicular eigenvectors.
      - id: choose-q
        title: The orthogonal factor
        skill: 1
        kind: chain
        variants:
          - {a: 5, b: 2}
          - {a: 4, b: 3}
        prompt: |
          Which $Q$ gives $A = QDQ^T$, with the **larger** eigenvalue first on the diagonal of $D$?
          $$A = @{mat([[a, -b], [-b, a]])}$$
        choice:
          right: $\frac{1}{\sqrt{2}}@{mat([[1, 1], [-1, 1]])}$
          wrong:
            - text: $\frac{1}{\sqrt{2}}@{mat([[1, 1], [1, -1]])}$
              why: Its first column has the smaller eigenvalue, @{a - b}.
            - text: $@{mat([[1, 1], [-1, 1]])}$
              why: Its columns do not have length 1, so its transpose is not its inverse.
            - text: $\frac{1}{2}@{mat([[1, 1], [-1, 1]])}$
              why: That divides by the squared length.
        steps:
          - title: Find the eigenvectors
            text: |
              The matrix multiplies $(1, 1)$ by @{a - b}, and $(1, -1)$ by @{a + b}.
          - title: Put them in the required order
            text: |
              The larger eigenvalue belongs to $(1, -1)$, so that is the first column.
          - title: Make them unit vectors
            text: |
              Each has length $\sqrt{2}$, so divide the whole matrix by that.
        takeaway: The columns of an orthogonal factor must have length 1 and follow the order of the eigenvalues.
      - id: repeated-eigenvalue-plan
        title: Handling a repeated eigenvalue
        skill: 1
        kind: recall
        prompt: |
          A symmetric matrix has a repeated eigenvalue. Order the work needed to diagonalize it orthogonally.
        order:
          - text: Solve the characteristic equation
            why: Everything else depends on the eigenvalues.
          - text: Find any basis for each eigenspace
            why: Each is a null space that needs its eigenvalue.
          - text: Make each of those bases orthonormal
            why: Vectors from one eigenspace need not start out perpendicular.
          - text: Use the finished vectors as the columns of $Q$
            why: Only now do they form an orthogonal matrix.
        steps:
          - title: Begin as for any diagonalization
            text: |
              Find the eigenvalues, and then solve for their eigenvectors.
          - title: See what symmetry does not do for you
            text: |
              It makes different eigenspaces orthogonal. Within one eigenspace, you have to apply Gram-Schmidt yourself.
          - title: Check that this does no harm
            text: |
              Gram-Schmidt stays inside the eigenspace, so its results are still eigenvectors and can fill $Q$.
        takeaway: Orthogonality is automatic between eigenspaces, but has to be arranged within one.
      - id: rebuild-from-spectrum
        title: A matrix from its eigenvalues
        skill: 2
        kind: chain
        variants:
          - {m: 2, r: 7, s: 2}
          - {m: 3, r: 12, s: 2}
          - {m: 2, r: -1, s: 9}
        prompt: |
          A symmetric $2 \times 2$ matrix has eigenvalues @{r} and @{s}. An eigenvector for @{r} is $(1, @{m})$. Find the top right entry of the matrix.
        number:
          answer: (r - s) * m / (1 + m^2)
          slips:
            - value: (r - s) * m
              why: The eigenvectors must be scaled to length 1.
        verify: a = r - answer * m; near(answer + (r + s - a) * m, r * m)
        steps:
          - title: Find the other eigenvector
            text: |
              It is perpendicular to the first, so take $(-@{m}, 1)$. Both have squared length @{1 + m^2}.
          - title: Find the top right entry of each projection
            text: |
              Multiply a vector's two entries and divide by its squared length. That gives $@{frac(m, 1 + m^2)}$ and $@{frac(-m, 1 + m^2)}$.
          - title: Weight them by the eigenvalues
            text: |
              Their sum is the entry of the matrix.
              $$\frac{@{r}(@{m}) - @{s}(@{m})}{@{1 + m^2}} = @{(r - s) * m / (1 + m^2)}$$
        takeaway: A symmetric matrix is fixed by its eigenvalues and its perpendicular axes.
      - id: matrix-square-root
        title: The square root of a matrix
        skill: 2
        kind: chain
        variants:
          - {r: 3, s: 1}
          - {r: 5, s: 1}
          - {r: 6, s: 4}
        prompt: |
          $B$ is symmetric with positive eigenvalues. Find its top left entry, given that
          $$B^2 = @{mat([[r^2 + s^2, r^2 - s^2], [r^2 - s^2, r^2 + s^2]] / 2)}$$
        number:
          answer: (r + s) / 2
          slips:
            - value: r
              why: That is an eigenvalue of $B$, not an entry.
            - value: r + s
              why: Each projection has one half in that position.
        verify: near(answer^2 + ((r^2 - s^2) / (4 * answer))^2, (r^2 + s^2) / 2)
        steps:
          - title: Decompose the given matrix
            text: |
              It multiplies $(1, 1)$ by @{r^2} and $(1, -1)$ by @{s^2}.
          - title: Take the root of each eigenvalue
            text: |
              $B$ has the same eigenvectors, with eigenvalues @{r} and @{s}.
          - title: Reassemble the entry
            text: |
              Both projections have $1/2$ in the top left, so it is $(@{r} + @{s})/2 = @{(r + s) / 2}$.
        takeaway: Apply a function to a symmetric matrix through its eigenvalues, not its entries.
  - id: quadratic-forms
    title: Quadratic Forms
    cards:
      - title: A polynomial from a matrix
        text: |
          A **quadratic form** is an expression $\mathbf{x}^TA\mathbf{x}$, where $A$ is symmetric. The diagonal entries are the coefficients of the squares.

          Each cross term comes from two mirror-image entries, so each of them holds **half** of its coefficient. The form $x^2 + 14xy$ has rows $(1, 7)$ and $(7, 0)$.
      - title: Bowl, dome or saddle
        text: |
          Along the eigenvector axes, a form becomes a sum of squares weighted by the eigenvalues.

          It is **positive definite** if they are all positive, **negative definite** if all are negative, and **indefinite** if both signs occur. With a zero and no clash of signs, it is **semidefinite**. On unit vectors, its extreme values are the extreme eigenvalues.
    problems:
      - id: matrix-of-a-form
        title: The matrix of a form
        skill: 3
        variants:
          - {a: 3, b: 4, c: 5}
          - {a: 2, b: -3, c: 7}
          - {a: 6, b: 5, c: -1}
        prompt: |
          Which symmetric matrix represents $@{lincomb([a, 2 * b, c], ["x^2", "xy", "y^2"])}$, with $\mathbf{x} = (x, y)$?
        choice:
          show: '$@{mat(it)}$'
          right: {value: '[[a, b], [b, c]]'}
          wrong:
            - value: '[[a, 2 * b], [2 * b, c]]'
              why: Both corners contribute, so that doubles the cross term.
            - value: '[[a, 2 * b], [0, c]]'
              why: That gives the right values, but is not symmetric.
            - value: '[[2 * a, 2 * b], [2 * b, 2 * c]]'
              why: That represents twice the form.
        verify: answer == transpose(answer) and [2, 3] * answer * [2, 3] == 4 * a + 12 * b + 9 * c
        steps:
          - title: Place the squared terms
            text: |
              Their coefficients, @{a} and @{c}, go on the diagonal.
          - title: See where the cross term comes from
            text: |
              The top right entry multiplies $xy$, and the bottom left multiplies $yx$.
          - title: Share it equally
            text: |
              Each corner gets $@{2 * b}/2 = @{b}$.
        takeaway: Halve the cross terms, but not the squares.
      - id: entry-from-a-product
        title: A form given as a product
        skill: 3
        variants:
          - {u: [2, 1, 3], v: [1, -2, 4]}
          - {u: [3, 2, -1], v: [2, 1, 5]}
          - {u: [1, -3, 4], v: [5, 2, -2]}
        let:
          t: u[1] * v[3] + u[3] * v[1]
        prompt: |
          Find the entry in row 1, column 3 of the symmetric matrix of this form in $x$, $y$ and $z$.
          $$(@{lincomb(u, ["x", "y", "z"])})(@{lincomb(v, ["x", "y", "z"])})$$
        number:
          answer: t / 2
          slips:
            - value: t
              why: That coefficient is shared with row 3, column 1.
        verify: Q(w) = dot(u, w) * dot(v, w); answer == (Q([1, 0, 1]) - Q([1, 0, -1])) / 4
        steps:
          - title: Decide which term that entry controls
            text: |
              It links the first variable with the third, so only $xz$ matters.
          - title: Collect that term from the product
            text: |
              Either bracket can supply the $x$: $@{u[1]}(@{v[3]}) + @{par(u[3])}(@{v[1]}) = @{t}$.
          - title: Split it between the two mirror entries
            text: |
              Each is @{t / 2}.
        takeaway: You need to expand only the term that the entry belongs to.
      - id: classify-four-forms
        title: Four quadratic forms
        skill: 4
        kind: chain
        prompt: |
          Match each form to its type.
        match:
          - left: $2x^2 - 2xy + 2y^2$
            right: Positive definite
            why: Its eigenvalues are 1 and 3.
          - left: $x^2 + 6xy + y^2$
            right: Indefinite
            why: Its eigenvalues are 4 and −2.
          - left: $x^2 + 2xy + y^2$
            right: Semidefinite only
            why: Its eigenvalues are 2 and 0.
          - left: $4xy - 3x^2 - 3y^2$
            right: Negative definite
            why: Its eigenvalues are −1 and −5.
        steps:
          - title: Write each matrix
            text: |
              Each has equal diagonal entries $a$, and corners $b$ that are half the cross coefficient.
          - title: Find the eigenvalues
            text: |
              For such a matrix, they are $a + b$ and $a - b$.

              | $a$ | $b$ | Eigenvalues |
              |---|---|---|
              | 2 | −1 | 1, 3 |
              | 1 | 3 | 4, −2 |
              | 1 | 1 | 2, 0 |
              | −3 | 2 | −1, −5 |
          - title: Classify by their signs
            text: |
              In order, the rows are positive definite, indefinite, semidefinite and negative definite.
        takeaway: The signs of the eigenvalues decide the type, and the signs of the coefficients can mislead.
      - id: least-definite-coefficient
        title: Making a form positive
        skill: 4
        kind: chain
        variants:
          - {a: 2, b: 4}
          - {a: 3, b: 6}
          - {a: 5, b: 5}
        prompt: |
          What is the smallest integer $k$ for which $@{a}x^2 + @{2 * b}xy + ky^2$ is positive definite?
        number:
          answer: b^2 / a + 1
          slips:
            - value: b^2 / a
              why: That gives a zero eigenvalue, so the form is only semidefinite.
            - value: 4 * b^2 / a + 1
              why: The corner entries are half of the cross coefficient.
        verify: f(x) = a * x^2 + 2 * b * x; low = round(f(argmin(f, -9, 9)), 6); low + answer > 0 and low + answer - 1 <= 0
        steps:
          - title: Write the matrix
            text: |
              Halving the cross term gives
              $$\begin{bmatrix} @{a} & @{b} \\ @{b} & k \end{bmatrix}$$
          - title: Make the eigenvalues agree in sign
            text: |
              Their product is the determinant, so we need $@{a}k - @{b^2} > 0$. Their sum is then positive too.
          - title: Take the first integer that works
            text: |
              The condition $k > @{b^2 / a}$ is strict, so it is @{b^2 / a + 1}.
        takeaway: A two-by-two form is positive definite when its determinant and trace are both positive.
      - id: largest-on-a-circle
        title: The peak of a form on a circle
        skill: 4
        kind: chain
        variants:
          - {a: 5, b: 2, c: 2, L: 6, R: 2}
          - {a: 1, b: 3, c: 9, L: 10, R: 3}
          - {a: 3, b: 4, c: -3, L: 5, R: 2}
        prompt: |
          Find the greatest value of $@{lincomb([a, 2 * b, c], ["x^2", "xy", "y^2"])}$ on the circle $x^2 + y^2 = @{R^2}$.
        number:
          answer: L * R^2
          slips:
            - value: L
              why: That is the greatest value on the unit circle.
            - value: max(a, c) * R^2
              why: That checks only the coordinate axes.
        verify: f(t) = R^2 * (a * cos(t)^2 + b * sin(2 * t) + c * sin(t)^2); near(answer, f(argmax(f, 0, pi)))
        steps:
          - title: Find the eigenvalues of the form
            text: |
              Its matrix has trace @{a + c} and determinant @{a * c - b^2}, so they are @{L} and @{a + c - L}.
          - title: Turn to the eigenvector axes
            text: |
              The circle is unchanged, and the form becomes $@{lincomb([L, a + c - L], ["u^2", "v^2"])}$.
          - title: Put all the length along the best axis
            text: |
              With $u^2 = @{R^2}$, the value is $@{L} \times @{R^2} = @{L * R^2}$.
        takeaway: On a circle, a form peaks at its largest eigenvalue times the squared radius.
  - id: singular-values
    title: Singular Values
    cards:
      - title: How much a matrix stretches
        text: |
          Every real matrix can be written as $U\Sigma V^T$, with $U$ and $V$ orthogonal. This is its **singular value decomposition**, or SVD.

          The diagonal entries of $\Sigma$ are the **singular values**, listed from the largest down. They are the square roots of the eigenvalues of $A^TA$, and the first is the most that any unit vector is stretched.
      - title: Keeping the strongest layer
        text: |
          The SVD splits a matrix into rank-one layers $\sigma_k\mathbf{u}_k\mathbf{v}_k^T$, where $A\mathbf{v}_k = \sigma_k\mathbf{u}_k$. The first layer alone is the best rank-one approximation.

          The squares of all the entries of a matrix add up to the sum of the $\sigma_k^2$. So the total squared error of an approximation is the sum over the layers dropped.
    problems:
      - id: singular-values-by-sight
        title: Singular values of simple matrices
        skill: 5
        prompt: |
          Match each matrix to its singular values.
        match:
          - left: $\begin{bmatrix} 3 & 0 \\ 0 & -4 \end{bmatrix}$
            right: 4 and 3
            why: A flip does not change how much a vector is stretched.
          - left: $\begin{bmatrix} 3 & 0 \\ 4 & 0 \end{bmatrix}$
            right: 5 and 0
            why: One basis vector is stretched to length 5, and the other vanishes.
          - left: $\begin{bmatrix} 3 & -4 \\ 4 & 3 \end{bmatrix}$
            right: 5 and 5
            why: It is a rotation, scaled by 5.
          - left: $\begin{bmatrix} 0 & 4 \\ 0 & 0 \end{bmatrix}$
            right: 4 and 0
            why: Its eigenvalues are both zero, but it still stretches one direction.
        steps:
          - title: Look at the dot product of the columns
            text: |
              It is zero in all four cases, so each $A^TA$ is diagonal.
          - title: Read its eigenvalues
            text: |
              The diagonal entries are the squared lengths of the columns.
          - title: Take square roots
            text: |
              The singular values are the column lengths themselves: 3 and 4, then 5 and 0, then 5 and 5, then 0 and 4.
        takeaway: When the columns are orthogonal, the singular values are their lengths.
      - id: greatest-stretch
        title: The greatest stretch
        skill: 5
        kind: chain
        variants:
          - {A: [[3, 0], [4, 5]], L: 45, M: 5}
          - {A: [[2, 3], [0, 2]], L: 16, M: 1}
          - {A: [[2, 2], [-1, 1]], L: 8, M: 2}
        prompt: |
          What is the greatest length of $A\mathbf{x}$ for a unit vector $\mathbf{x}$?
          $$A = @{mat(A)}$$
        number:
          answer: sqrt(L)
          decimals: 2
          slips:
            - value: L
              why: That is the greatest squared length.
        verify: f(t) = norm(A * [cos(t), sin(t)]); near(answer, f(argmax(f, 0, pi)))
        steps:
          - title: Express the squared length as a quadratic form
            text: |
              It is $\mathbf{x}^TA^TA\mathbf{x}$, where
              $$A^TA = @{mat(transpose(A) * A)}$$
          - title: Find that matrix's eigenvalues
            text: |
              They have sum @{L + M} and product @{L * M}, so they are @{L} and @{M}.
          - title: Take the root of the larger
            text: |
              The first singular value is $\sqrt{@{L}} \approx @{fix(sqrt(L), 2)}$.
        takeaway: The greatest stretch is the largest singular value, which can exceed every eigenvalue.
      - id: entry-of-first-layer
        title: An entry of an approximation
        skill: 6
        variants:
          - {s: 10, t: 2, u: [0.6, 0.8], v: [0.8, -0.6]}
          - {s: 25, t: 5, u: [0.28, 0.96], v: [0.6, 0.8]}
          - {s: 50, t: 4, u: [0.8, -0.6], v: [0.96, 0.28]}
        prompt: |
          A matrix has singular values @{s} and @{t}. For the larger, the left singular vector is $\mathbf{u} = (@{u})$ and the right one is $\mathbf{v} = (@{v})$.

          Find row 2, column 1 of its best rank-one approximation.
        number:
          answer: s * u[2] * v[1]
          slips:
            - value: s * u[1] * v[2]
              why: The left vector goes with the rows, and the right one with the columns.
            - value: u[2] * v[1]
              why: The layer must be scaled by its singular value.
        verify: near(answer, (transpose([u, [-u[2], u[1]]]) * [[s, 0], [0, 0]] * [v, [-v[2], v[1]]])[2, 1])
        steps:
          - title: Decide which layer to keep
            text: |
              Drop the smaller singular value, leaving $@{s}\mathbf{u}\mathbf{v}^T$.
          - title: Find the factors of the wanted entry
            text: |
              Row 2 takes @{u[2]} from $\mathbf{u}$, and column 1 takes @{v[1]} from $\mathbf{v}$.
          - title: Multiply
            text: |
              The entry is $@{s}(@{u[2]})(@{v[1]}) = @{s * u[2] * v[1]}$.
        takeaway: Each entry of a rank-one matrix is a row factor times a column factor.
      - id: share-captured
        title: How much one layer misses
        skill: 6
        variants:
          - {s: [8, 4, 2]}
          - {s: [9, 3, 1]}
          - {s: [6, 5, 3]}
        let:
          E: s[2]^2 + s[3]^2
        prompt: |
          A matrix has singular values @{s}. It is replaced by its best rank-one approximation.

          The sum of the squared errors is what percent of the sum of the squared original entries?
        number:
          answer: 100 * E / dot(s, s)
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * (s[2] + s[3]) / sum(s)
              why: The singular values have to be squared.
            - value: 100 * s[1]^2 / dot(s, s)
              why: That is the share kept.
        verify: U = [[1, 2, 2], [2, 1, -2], [2, -2, 1]] / 3; A = U * diag(s) * U; B = U * diag([s[1], 0, 0]) * U; near(answer, 100 * sum((A - B).^2) / sum(A.^2))
        steps:
          - title: Measure the whole matrix
            text: |
              Its squared entries add up to $@{s[1]^2} + @{s[2]^2} + @{s[3]^2} = @{dot(s, s)}$.
          - title: Measure the error
            text: |
              It consists of the two dropped layers, which give @{E}.
          - title: Compare them
            text: |
              The share is $@{E}/@{dot(s, s)} \approx @{pct(E / dot(s, s), 1)}$.
        takeaway: Each layer's share of a matrix goes with the square of its singular value.
      - id: approximate-with-negative
        title: Approximating a symmetric matrix
        skill: 6
        kind: chain
        variants:
          - {p: 1, q: 3}
          - {p: 2, q: 5}
          - {p: 3, q: 4}
        prompt: |
          Which is the best rank-one approximation of this matrix, in total squared error?
          $$@{mat([[p - q, p + q], [p + q, p - q]])}$$
        choice:
          show: '$@{mat(it)}$'
          right: {value: '[[-q, q], [q, -q]]'}
          wrong:
            - value: '[[p, p], [p, p]]'
              why: That keeps the greater eigenvalue, but the negative one is larger in size.
            - value: '[[q, -q], [-q, q]]'
              why: The singular value is positive, but the minus sign moves into a singular vector.
            - value: '[[-2 * q, 2 * q], [2 * q, -2 * q]]'
              why: The eigenvector has not been scaled to length 1.
        verify: A = [[p - q, p + q], [p + q, p - q]]; f(t) = norm(A * [cos(t), sin(t)])^2; near(sum((A - answer).^2), f(argmin(f, 0, pi)))
        steps:
          - title: Find the eigenvalues and their vectors
            text: |
              The matrix multiplies $(1, 1)$ by @{2 * p} and $(1, -1)$ by @{-2 * q}.
          - title: Pick the stronger layer
            text: |
              For a symmetric matrix, the singular values are the sizes of the eigenvalues. So keep the layer for @{-2 * q}.
          - title: Build that layer
            text: |
              Multiply the projection onto $(1, -1)$ by its eigenvalue.
              $$@{mat([[-q, q], [q, -q]])}$$
        takeaway: Rank the layers of a symmetric matrix by the absolute values of their eigenvalues.
