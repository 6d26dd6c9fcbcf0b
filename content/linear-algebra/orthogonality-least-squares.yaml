skills:
  - Calculate dot products, lengths and distances
  - Find an orthogonal complement
  - Project onto a subspace
  - Carry out the Gram-Schmidt process
  - Find a QR factorization
  - Solve a least-squares problem
lessons:
  - id: lengths-and-right-angles
    title: Lengths and Right Angles
    cards:
      - title: One product measures everything
        text: |
          The **dot product** multiplies matching entries and adds the results. A vector's dot product with itself is the square of its **length**, written $\|\mathbf{v}\|^2$.

          The distance between two vectors is the length of their difference. They are **orthogonal** when their dot product is zero, as for $(2, 5)$ and $(5, -2)$.
      - title: Everything at right angles
        text: |
          The **orthogonal complement** $W^\perp$ holds all the vectors that are orthogonal to the whole subspace $W$. It is enough to test against a spanning set.

          Put that set in the rows of a matrix, and $W^\perp$ is its null space. So the dimensions of $W$ and $W^\perp$ add up to that of the whole space.
    problems:
      - id: distance-in-four
        title: A distance in four dimensions
        skill: 1
        variants:
          - {u: [3, 1, 4, 2], v: [2, -1, 2, 6]}
          - {u: [5, 0, -1, 3], v: [1, 2, 4, 1]}
          - {u: [2, 7, 1, -3], v: [4, 3, 6, 3]}
        let:
          d: u - v
        prompt: |
          Find the distance between $(@{u})$ and $(@{v})$.
        number:
          answer: norm(d)
          slips:
            - value: dot(d, d)
              why: That is the square of the distance.
            - value: sum(abs(d))
              why: That adds the gaps along each axis, in place of going straight.
        verify: near(answer^2, dot(u, u) - 2 * dot(u, v) + dot(v, v))
        steps:
          - title: Find the vector from one to the other
            text: |
              Subtracting entry by entry gives $(@{d})$.
          - title: Dot it with itself
            text: |
              The squares add up to $@{d[1]^2} + @{d[2]^2} + @{d[3]^2} + @{d[4]^2} = @{dot(d, d)}$.
          - title: Return to a length
            text: |
              The square root is @{norm(d)}.
        takeaway: The Pythagorean theorem works in any number of dimensions.
      - id: other-diagonal
        title: One length from three others
        skill: 1
        kind: chain
        variants:
          - {a: 4, b: 7, s: 9}
          - {a: 6, b: 7, s: 7}
          - {a: 5, b: 10, s: 13}
        let:
          p: (s^2 - a^2 - b^2) / 2
        prompt: |
          Given that $\|\mathbf{u}\| = @{a}$, $\|\mathbf{v}\| = @{b}$ and $\|\mathbf{u} + \mathbf{v}\| = @{s}$, find $\|\mathbf{u} - \mathbf{v}\|$.
        number:
          answer: sqrt(a^2 + b^2 - 2 * p)
          slips:
            - value: b - a
              why: Lengths subtract only for vectors that point the same way.
            - value: s
              why: The sum and difference have equal lengths only for orthogonal vectors.
        verify: t = root(f(x) = norm([a + b * cos(x), b * sin(x)]) - s, 0, pi); near(answer, norm([a - b * cos(t), b * sin(t)]))
        steps:
          - title: Expand the square of the known length
            text: |
              Dot products distribute like ordinary ones.
              $$@{s^2} = @{a^2} + 2\,\mathbf{u} \cdot \mathbf{v} + @{b^2}$$
          - title: Extract the dot product
            text: |
              Solving gives $\mathbf{u} \cdot \mathbf{v} = @{p}$.
          - title: Expand the square of the difference
            text: |
              Only the middle sign changes.
              $$\sqrt{@{a^2} - 2(@{p}) + @{b^2}} = @{sqrt(a^2 + b^2 - 2 * p)}$$
        takeaway: Square a length to turn it into dot products that can be expanded.
      - id: complement-shapes
        title: Complements in space
        skill: 2
        prompt: |
          Match each subspace of $\mathbb{R}^3$ to its orthogonal complement.
        match:
          - left: The plane $x + 2y = 0$
            right: The line through $(1, 2, 0)$
            why: The equation says that the dot product with this vector is zero.
          - left: The line through $(2, -1, 0)$
            right: The plane $y = 2x$
            why: A zero dot product means that $2x - y = 0$.
          - left: The span of $(1, 2, 0)$ and $(2, 1, 0)$
            right: The $z$-axis
            why: The two vectors span the whole horizontal plane.
          - left: The whole space
            right: The origin alone
            why: Only zero is orthogonal to itself.
        steps:
          - title: Use dimensions to narrow the options
            text: |
              They must add up to 3. So a line pairs with a plane, and the whole space with the origin.
          - title: Read equations as dot products
            text: |
              The coefficients in $x + 2y = 0$ give the normal $(1, 2, 0)$. In reverse, $(2, -1, 0)$ gives the equation $2x - y = 0$.
          - title: Identify the span
            text: |
              Two independent vectors with $z = 0$ fill that plane, whose complement is the $z$-axis.
        takeaway: The coefficients of a subspace's equations span its orthogonal complement.
      - id: normal-to-a-span
        title: Orthogonal to two vectors
        skill: 2
        variants:
          - {a: 2, b: 1, c: 3}
          - {a: 3, b: 4, c: 2}
          - {a: -1, b: 2, c: 4}
        prompt: |
          $W$ is spanned by $(1, @{a}, @{b})$ and $(0, 1, @{c})$. Which vector spans $W^\perp$?
        choice:
          show: '$(@{it})$'
          right: {value: '[a * c - b, -c, 1]'}
          wrong:
            - value: '[-a, 1, 0]'
              why: That is orthogonal to the first vector only.
            - value: '[0, -c, 1]'
              why: That is orthogonal to the second vector only.
            - value: '[1, a - 1, b - c]'
              why: The difference of the two vectors lies in $W$ itself.
        verify: norm(cross(answer, cross([1, a, b], [0, 1, c]))) == 0
        steps:
          - title: Write one condition for each spanning vector
            text: |
              We need $@{lincomb([1, a, b], ["x", "y", "z"])} = 0$ and $y + @{c}z = 0$.
          - title: Solve the shorter equation
            text: |
              Choosing $z = 1$ gives $y = -@{c}$.
          - title: Satisfy the other one too
            text: |
              Then $x = @{a * c} - @{b} = @{a * c - b}$, and the vector is $(@{[a * c - b, -c, 1]})$.
        takeaway: A vector in the complement has to be orthogonal to every spanning vector at once.
      - id: vector-in-the-row-space
        title: A row from the null space
        skill: 2
        kind: chain
        variants:
          - {n: [3, 1, 2], p: 2, q: 4}
          - {n: [1, -4, 3], p: 2, q: 5}
          - {n: [2, 5, -4], p: 3, q: 2}
        let:
          t: n[1] * p + n[2] * q
        prompt: |
          The null space of a matrix is the line through $(@{n})$. For which $k$ is $(@{p}, @{q}, k)$ in its row space?
        number:
          answer: -t / n[3]
          slips:
            - value: t / n[3]
              why: The last term has to cancel the first two, not equal them.
        verify: abs(det([[n[2], -n[1], 0], [n[3], 0, -n[1]], [p, q, answer]])) < 1e-9
        steps:
          - title: Relate the two spaces
            text: |
              A null vector has a zero dot product with every row. The row space is exactly the orthogonal complement of the null space.
          - title: Write the condition for membership
            text: |
              Dotting with $(@{n})$ gives $@{t} @{term(n[3], "k")} = 0$.
          - title: Solve it
            text: |
              The only value that works is @{-t / n[3]}.
        takeaway: The row space and the null space of a matrix are orthogonal complements.
  - id: projections
    title: Projections
    cards:
      - title: The nearest point
        text: |
          The **projection** of $\mathbf{b}$ onto a subspace is its nearest point there, and what is left over is orthogonal to the subspace. Onto the line through $\mathbf{u}$, it is
          $$\frac{\mathbf{b} \cdot \mathbf{u}}{\mathbf{u} \cdot \mathbf{u}}\,\mathbf{u}$$
          For a larger subspace, add the projections onto each vector of a basis. That works only if the basis is **orthogonal**.
      - title: Gram-Schmidt
        text: |
          The **Gram-Schmidt process** straightens a basis. Keep the first vector. From each later one, subtract its projections onto the vectors already straightened.

          Starting from $(2, 0)$ and $(5, 3)$, the second becomes $(0, 3)$. Dividing each result by its length then makes the basis **orthonormal**, without changing its span.
    problems:
      - id: onto-a-line
        title: Projecting onto a line
        skill: 3
        variants:
          - {b: [4, 3], u: [1, 2]}
          - {b: [8, 6], u: [3, 1]}
          - {b: [1, 7], u: [2, -1]}
        let:
          c: dot(b, u) / dot(u, u)
        prompt: |
          Find the orthogonal projection of $(@{b})$ onto the line spanned by $(@{u})$.
        choice:
          show: '$(@{it})$'
          right: {value: c * u}
          wrong:
            - value: dot(b, u) * u
              why: The direction is not a unit vector, so you must divide by its squared length.
            - value: b - c * u
              why: That is the leftover part, perpendicular to the line.
            - value: dot(b, u) / dot(b, b) * b
              why: That projects the wrong vector onto the other.
        verify: near(answer, argmin(f(t) = norm(b - t * u)^2, -10, 10) * u, 0.0001)
        steps:
          - title: Find the two dot products
            text: |
              With the direction, the vector gives @{dot(b, u)}. The direction with itself gives @{dot(u, u)}.
          - title: Scale the direction by their ratio
            text: |
              The ratio is @{c}, so the projection is $(@{c * u})$.
          - title: Check what is left over
            text: |
              It is $(@{b - c * u})$, which is orthogonal to $(@{u})$.
        takeaway: A projection is right when the leftover is perpendicular to the line.
      - id: distance-to-a-plane
        title: Distance from a subspace
        skill: 3
        kind: chain
        variants:
          - {b: [5, 1, 3, 7]}
          - {b: [6, 3, 2, 1]}
          - {b: [9, 4, 1, 2]}
        let:
          s: sum(b) / 4
          t: dot(b, [1, -1, 1, -1]) / 4
          p: '[s + t, s - t, s + t, s - t]'
        prompt: |
          How far is $(@{b})$ from the plane spanned by $(1, 1, 1, 1)$ and $(1, -1, 1, -1)$?
        number:
          answer: norm(b - p)
          decimals: 2
          slips:
            - value: norm(p)
              why: That is the length of the projection, not of what is left over.
        verify: near(answer^2, ((b[1] - b[3])^2 + (b[2] - b[4])^2) / 2)
        steps:
          - title: Check the basis and find the weights
            text: |
              The two vectors are orthogonal, each with squared length 4. The weights are $@{4 * s}/4 = @{s}$ and $@{4 * t}/4 = @{t}$.
          - title: Build the nearest point
            text: |
              Adding the two projections gives $(@{p})$.
          - title: Measure the gap
            text: |
              The leftover is $(@{b - p})$, with length $\sqrt{@{dot(b - p, b - p)}} \approx @{fix(norm(b - p), 2)}$.
        takeaway: The distance to a subspace is the length of what the projection leaves behind.
      - id: project-using-the-normal
        title: The nearest point on a plane
        skill: 3
        kind: chain
        variants:
          - {b: [4, 5, 2], n: [1, 2, 2]}
          - {b: [7, 1, 3], n: [2, 1, 1]}
          - {b: [3, 2, 7], n: [1, 2, -3]}
        let:
          c: dot(b, n) / dot(n, n)
        prompt: |
          Find the $x$-coordinate of the point nearest to $(@{b})$ on the plane $@{lincomb(n, ["x", "y", "z"])} = 0$.
        number:
          answer: b[1] - c * n[1]
          slips:
            - value: b[1] + c * n[1]
              why: Adding the normal part moves further from the plane.
        verify: A = transpose([[n[2], -n[1], 0], [n[3], 0, -n[1]]]); near(answer, (A * inv(transpose(A) * A) * transpose(A) * b)[1])
        steps:
          - title: Work with the smaller of the two spaces
            text: |
              The plane's complement is just the line along its normal, $(@{n})$.
          - title: Project onto the normal
            text: |
              The weight is $@{dot(b, n)}/@{dot(n, n)} = @{c}$, which gives $(@{c * n})$.
          - title: Remove that part
            text: |
              The rest is $(@{b - c * n})$, so the coordinate is @{b[1] - c * n[1]}.
        takeaway: A vector is the sum of its projections onto a subspace and onto the complement.
      - id: straighten-the-second
        title: Straightening a second vector
        skill: 4
        variants:
          - {u: [1, 1, 0], v: [3, 1, 2]}
          - {u: [1, 1, 1], v: [4, 0, 5]}
          - {u: [2, 0, 1], v: [3, 2, 4]}
        let:
          c: dot(u, v) / dot(u, u)
        prompt: |
          Apply Gram-Schmidt to $(@{u})$ and $(@{v})$, in that order. What is the second vector, before any rescaling?
        choice:
          show: '$(@{it})$'
          right: {value: v - c * u}
          wrong:
            - value: c * u
              why: That is the part to remove, not the part to keep.
            - value: v - u
              why: One copy of the first vector is not enough to reach a right angle.
            - value: v - dot(u, v) * u
              why: The dot product must be divided by the first vector's squared length.
        verify: near(answer * dot(u, u), cross(u, cross(v, u)))
        steps:
          - title: Measure how much of the first vector the second contains
            text: |
              The ratio of dot products is $@{dot(u, v)}/@{dot(u, u)} = @{c}$.
          - title: Subtract that much
            text: |
              Taking away $(@{c * u})$ leaves $(@{v - c * u})$.
          - title: Confirm the right angle
            text: |
              Its dot product with $(@{u})$ is zero.
        takeaway: Gram-Schmidt keeps only the part of each vector that is new.
      - id: third-unit-vector
        title: The last vector of an orthonormal basis
        skill: 4
        kind: chain
        variants:
          - {u: [1, 2, 2], v: [2, 1, -2], w: [3, 0, 3]}
          - {u: [3, 4, 0], v: [0, 0, 2], w: [7, 1, 4]}
          - {u: [1, 1, 0], v: [1, -1, 1], w: [2, 2, 3]}
        let:
          s: dot(w, u) / dot(u, u)
          t: dot(w, v) / dot(v, v)
          r: w - s * u - t * v
        prompt: |
          Gram-Schmidt is applied to $(@{u})$, $(@{v})$ and $(@{w})$, in that order, to make an orthonormal basis. Find the first entry of the third unit vector.
        number:
          answer: r[1] / norm(r)
          decimals: 2
          slips:
            - value: r[1]
              why: That vector has not yet been scaled to length 1.
        verify: n = cross(u, v); near(answer, sign(dot(n, w)) * n[1] / norm(n))
        steps:
          - title: See how much straightening is needed
            text: |
              The first two vectors are already orthogonal. Projecting the third onto them gives weights @{s} and @{t}.
          - title: Remove the projections
            text: |
              Together they make $(@{w - r})$, which leaves $(@{r})$.
          - title: Scale to length 1
            text: |
              Divide the first entry by the length.
              $$\frac{@{r[1]}}{\sqrt{@{dot(r, r)}}} \approx @{fix(r[1] / norm(r), 2)}$$
        takeaway: Leave normalizing until the end, so that square roots stay out of the working.
  - id: best-fit
    title: The Best Fit
    cards:
      - title: Gram-Schmidt as a factorization
        text: |
          A matrix with independent columns can be written as $A = QR$. The columns of $Q$ are the orthonormal vectors from Gram-Schmidt, so $Q^TQ = I$.

          Then $R = Q^TA$ is upper triangular. Each entry on its diagonal is the length of a column after straightening, and so it is positive.
      - title: The normal equations
        text: |
          When $A\mathbf{x} = \mathbf{b}$ has no solution, the **least-squares** solution makes the residual $\mathbf{b} - A\mathbf{x}$ as short as possible. That happens when the residual is orthogonal to every column.
          $$A^TA\mathbf{x} = A^T\mathbf{b}$$
          If you already have $A = QR$, this simplifies to the triangular system $R\mathbf{x} = Q^T\mathbf{b}$, which back substitution solves.

          To fit a line $y = c + mt$, give $A$ a column of ones and a column of times, and put the readings in $\mathbf{b}$.
    problems:
      - id: find-r
        title: The triangular factor
        skill: 5
        variants:
          - {s: 10, t: 5}
          - {s: 9, t: 13}
          - {s: 13, t: 16}
        let:
          v: (s * [3, 4] + t * [-4, 3]) / 5
        prompt: |
          Write this matrix as $QR$, where $R$ has a positive diagonal. What is $R$?
          $$@{mat(transpose([[3, 4], v]))}$$
        choice:
          show: '$@{mat(it)}$'
          right: {value: '[[5, s], [0, t]]'}
          wrong:
            - value: '[[25, 5 * s], [0, t^2]]'
              why: Those are dot products with vectors that have not been normalized.
            - value: '[[5, 0], [0, t]]'
              why: The columns are not orthogonal, so the corner entry is not zero.
            - value: '[[1, s / 5], [0, 1]]'
              why: That goes with orthogonal columns that do not have length 1.
        verify: A = transpose([[3, 4], (s * [3, 4] + t * [-4, 3]) / 5]); max(abs(transpose(answer) * answer - transpose(A) * A)) < 1e-9
        steps:
          - title: Normalize the first column
            text: |
              Its length, 5, is the first entry of $R$. The unit vector is $\mathbf{q}_1 = (0.6, 0.8)$.
          - title: Measure the second column along it
            text: |
              The top right entry is $0.6(@{v[1]}) + 0.8(@{v[2]}) = @{s}$.
          - title: Measure what is left
            text: |
              Removing $@{s}\mathbf{q}_1$ leaves $(@{t * [-4, 3] / 5})$, whose length @{t} completes the diagonal.
        takeaway: Each column of R holds the coordinates of an original column in the orthonormal basis.
      - id: solve-from-qr
        title: A best fit from the factors
        skill: 5
        kind: chain
        variants:
          - {p: 2, r: 3, d: 4, c: [13, 12]}
          - {p: 3, r: 1, d: 2, c: [7, -4]}
          - {p: 5, r: -2, d: 3, c: [12, 12]}
        let:
          y: c[2] / d
        prompt: |
          $A = QR$, with $R$ as shown. The dot products of $\mathbf{b}$ with the first and second columns of $Q$ are @{c[1]} and @{c[2]}.
          $$R = @{mat([[p, r], [0, d]])}$$
          Find $x_1$ in the least-squares solution of $A\mathbf{x} = \mathbf{b}$.
        number:
          answer: (c[1] - r * y) / p
          slips:
            - value: p * c[1] + r * c[2]
              why: That multiplies by $R$, where a system has to be solved.
        verify: A = [[0.6, 0], [0.8, 0], [0, 1]] * [[p, r], [0, d]]; near(answer, (inv(transpose(A) * A) * transpose(A) * [c[1] / 0.6, 0, c[2]])[1])
        steps:
          - title: Reduce the problem to a triangular system
            text: |
              The dot products are the entries of $Q^T\mathbf{b}$. So $R\mathbf{x} = (@{c})$.
          - title: Solve the last row
            text: |
              It gives $x_2 = @{c[2]}/@{d} = @{y}$.
          - title: Substitute into the first
            text: |
              From $@{p}x_1 @{signed(r * y)} = @{c[1]}$, we get @{(c[1] - r * y) / p}.
        takeaway: With a QR factorization, least squares takes only dot products and back substitution.
      - id: slope-through-origin
        title: A best slope
        skill: 6
        variants:
          - {t: [1, 2, 5], y: [3, 5, 10]}
          - {t: [1, 3, 4], y: [2, 9, 13]}
          - {t: [2, 3, 6], y: [3, 4, 10]}
        prompt: |
          Fit $y = mt$ to these points by least squares. What is $m$?
          $$(@{t[1]}, @{y[1]}), \quad (@{t[2]}, @{y[2]}), \quad (@{t[3]}, @{y[3]})$$
        number:
          answer: dot(t, y) / dot(t, t)
          decimals: 2
          slips:
            - value: sum(y) / sum(t)
              why: That makes the errors add up to zero, but does not minimize their squares.
        verify: near(answer, argmin(f(m) = norm(y - m * t)^2, 0, 9), 0.0001)
        steps:
          - title: Write the fit as a matrix equation
            text: |
              There is one unknown, so $A$ is the single column $(@{t})$, and $\mathbf{b} = (@{y})$.
          - title: Form the normal equation
            text: |
              Both sides are dot products: $@{dot(t, t)}m = @{dot(t, y)}$.
          - title: Solve for the slope
            text: |
              It is $@{dot(t, y)}/@{dot(t, t)} \approx @{fix(dot(t, y) / dot(t, t), 2)}$.
        takeaway: Fitting one parameter is the same as projecting onto a line.
      - id: line-of-best-fit
        title: A line through three readings
        skill: 6
        kind: chain
        variants:
          - {y: [1, 6, 5]}
          - {y: [7, 2, 3]}
          - {y: [2, 9, 4]}
        let:
          S: sum(y)
          T: y[2] + 2 * y[3]
          m: (T - S) / 2
        prompt: |
          Find the intercept $c$ of the least-squares line $y = c + mt$ for the points $(0, @{y[1]})$, $(1, @{y[2]})$ and $(2, @{y[3]})$.
        number:
          answer: S / 3 - m
          slips:
            - value: y[1]
              why: The best line need not pass through the first point.
            - value: S / 3
              why: The mean is the line's height at the middle point.
        verify: k = argmin(f(x) = norm(y - answer - x * [0, 1, 2])^2, -9, 9); abs(sum(y - answer - k * [0, 1, 2])) < 0.001
        steps:
          - title: Set up the columns
            text: |
              The intercept multiplies $(1, 1, 1)$, and the slope multiplies $(0, 1, 2)$.
          - title: Form the normal equations
            text: |
              Dot the whole equation with each column in turn.
              $$3c + 3m = @{S}, \quad 3c + 5m = @{T}$$
          - title: Solve them
            text: |
              Subtracting gives $m = @{m}$, and then $c = @{S / 3 - m}$.
        takeaway: An intercept corresponds to a column of ones.
      - id: missing-residual
        title: Residuals of a fitted line
        skill: 6
        kind: chain
        variants:
          - {a: 1, b: 4, r: 3}
          - {a: 2, b: 5, r: -6}
          - {a: 3, b: 5, r: 4}
        prompt: |
          A least-squares line $y = c + mt$ is fitted to three readings, taken at $t = 0$, @{a} and @{b}. The residual at $t = 0$ is @{r}. What is the residual at $t = @{b}$?
        number:
          answer: a * r / (b - a)
          slips:
            - value: -b * r / (b - a)
              why: That is the residual of the middle reading.
            - value: -r
              why: The middle residual takes part in the balance too.
        verify: n = cross([1, 1, 1], [0, a, b]); near(answer * n[1], r * n[3])
        steps:
          - title: Use orthogonality to the column of ones
            text: |
              Call the unknown residuals $p$ and $q$. All three add up to zero, so $p = @{-r} - q$.
          - title: Use orthogonality to the column of times
            text: |
              That gives $@{coef(a, "p")} + @{b}q = 0$.
          - title: Combine the two conditions
            text: |
              Substituting gives $@{b - a}q = @{a * r}$, so the residual is @{a * r / (b - a)}.
        takeaway: Each fitted parameter puts one linear constraint on the residuals.
