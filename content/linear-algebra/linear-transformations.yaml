skills:
  - Decide whether a map is linear
  - Build the standard matrix of a map
  - Compose geometric transformations
  - Test for one-to-one and onto
  - Find a change-of-basis matrix
  - Write a map's matrix in a new basis
lessons:
  - id: maps-and-matrices
    title: Maps and Their Matrices
    cards:
      - title: Respecting combinations
        text: |
          A map $T$ is **linear** if it sends every combination of inputs to the same combination of their outputs.
          $$T(a\mathbf{u} + b\mathbf{v}) = aT(\mathbf{u}) + bT(\mathbf{v})$$
          In particular, it must send zero to zero and opposites to opposites. Those two quick tests expose many maps that are not linear, though passing them is not a proof.
      - title: Follow the basis vectors
        text: |
          A linear map is fixed by what it does to the standard basis. The images of $\mathbf{e}_1 = (1, 0)$ and $\mathbf{e}_2 = (0, 1)$ are the **columns** of its standard matrix.

          The map shown here sends the dashed unit square to the shaded parallelogram. Its matrix has columns $(2, 0)$ and $(1, 1)$.
        figures:
          - alt: A dashed unit square overlaps a parallelogram with edges from the origin to (2, 0) and to (1, 1).
            plot: |
              x -1..4 "x" step=1
              y -1..2 "y" step=1
              axes equal
              polygon 0,0 2,0 3,1 1,1 fill
              rect 0,0 1,1 dashed green
              arrow 0,0 2,0 orange
              arrow 0,0 1,1 orange
    problems:
      - id: the-linear-one
        title: Four maps of the plane
        skill: 1
        prompt: |
          Which formula for $T(x, y)$ gives a linear map?
        choice:
          right: $(2x - y,\ 0)$
          wrong:
            - text: $(x + 1,\ y)$
              why: It moves the origin.
            - text: $(xy,\ y)$
              why: Doubling the input multiplies the first output by four.
            - text: $(|x|,\ y)$
              why: Opposite inputs do not give opposite outputs.
        steps:
          - title: Test the zero vector
            text: |
              The map with $x + 1$ sends it to $(1, 0)$, so that one fails.
          - title: Test opposite inputs
            text: |
              Both $xy$ and $|x|$ equal 1 at $(1, 1)$ and at $(-1, -1)$. A linear output would change sign.
          - title: Confirm the remaining map
            text: |
              It is multiplication by the matrix with rows $(2, -1)$ and $(0, 0)$, so it is linear.
        takeaway: Each output of a linear map is a sum of constant multiples of the inputs.
      - id: image-by-linearity
        title: An output from two others
        skill: 1
        kind: chain
        variants:
          - {p: 5, q: 3, a: 4, b: 1}
          - {p: 7, q: -2, a: 3, b: 2}
          - {p: -4, q: 6, a: 2, b: 5}
        prompt: |
          A map from the plane to the real numbers has $T(1, 1) = @{p}$ and $T(1, -1) = @{q}$. What must $T(@{a + b}, @{a - b})$ be if the map is linear?
        number:
          answer: a * p + b * q
          slips:
            - value: (a + b) * p + (a - b) * q
              why: The entries are weights for the standard basis, not for the two given inputs.
        verify: answer == (p + q) / 2 * (a + b) + (p - q) / 2 * (a - b)
        steps:
          - title: Write the new input using the known ones
            text: |
              The weights must have sum @{a + b} and difference @{a - b}, so they are @{a} and @{b}.
          - title: Carry the weights through the map
            text: |
              Linearity gives $@{a}T(1, 1) + @{coef(b, "T(1, -1)")}$.
          - title: Put in the known outputs
            text: |
              The value is $@{a}(@{p}) + @{b}(@{q}) = @{a * p + b * q}$.
        takeaway: The values of a linear map on any basis fix all its other values.
      - id: matrix-from-picture
        title: A matrix from two arrows
        skill: 2
        variants:
          - {u: [3, 1], v: [-1, 2]}
          - {u: [2, 3], v: [-2, 1]}
          - {u: [1, 3], v: [2, -1]}
        prompt: |
          A linear map sends $(1, 0)$ to P and $(0, 1)$ to Q. What is its standard matrix?
        figures:
          - alt: Arrows run from the origin to P at (@{u[1]}, @{u[2]}) and to Q at (@{v[1]}, @{v[2]}).
            plot: |
              x -3..4 "x" step=1
              y -2..4 "y" step=1
              axes equal
              arrow 0,0 @{u[1]},@{u[2]} blue
              arrow 0,0 @{v[1]},@{v[2]} orange
              point @{u[1]},@{u[2]} "P"
              point @{v[1]},@{v[2]} "Q"
        choice:
          show: '$@{mat(it)}$'
          right: {value: 'transpose([u, v])'}
          wrong:
            - value: '[u, v]'
              why: The images go in the columns, not the rows.
            - value: transpose([v, u])
              why: The first column is the image of $(1, 0)$.
            - value: transpose([u - [1, 0], v - [0, 1]])
              why: That records how far each basis vector moves, not where it lands.
        verify: answer * [1, 0] == u and answer * [0, 1] == v
        steps:
          - title: Read the two images
            text: |
              P is $(@{u})$ and Q is $(@{v})$.
          - title: See which part of a matrix each input selects
            text: |
              Multiplying by $(1, 0)$ returns the first column, and by $(0, 1)$ the second.
          - title: Fill in the columns
            text: |
              P goes on the left.
              $$@{mat(transpose([u, v]))}$$
        takeaway: The columns of a matrix show where the basis vectors land.
      - id: name-the-motion
        title: Matrices of simple motions
        skill: 2
        prompt: |
          Match each transformation of the plane to its standard matrix.
        match:
          - left: Quarter turn counterclockwise
            right: $\begin{bmatrix} 0 & -1 \\ 1 & 0 \end{bmatrix}$
            why: It sends right to up, and up to left.
          - left: Quarter turn clockwise
            right: $\begin{bmatrix} 0 & 1 \\ -1 & 0 \end{bmatrix}$
            why: It sends right to down, and up to right.
          - left: Reflection in $y = x$
            right: $\begin{bmatrix} 0 & 1 \\ 1 & 0 \end{bmatrix}$
            why: It exchanges the two basis vectors.
          - left: Reflection in $y = -x$
            right: $\begin{bmatrix} 0 & -1 \\ -1 & 0 \end{bmatrix}$
            why: It sends right to down, and up to left.
        steps:
          - title: Follow the vector that points right
            text: |
              The counterclockwise turn and the mirror $y = x$ send it up. The other two send it down. That fixes the first column.
          - title: Follow the vector that points up
            text: |
              The clockwise turn and the mirror $y = x$ send it right, and the others send it left.
          - title: Check with determinants
            text: |
              The two rotations have determinant 1, and the two reflections have −1.
        takeaway: There is no need to memorize these matrices, since two arrows rebuild them.
      - id: matrix-from-other-inputs
        title: A matrix from indirect clues
        skill: 2
        kind: chain
        variants:
          - {A: [[2, 3], [1, -2]]}
          - {A: [[4, -1], [0, 5]]}
          - {A: [[-1, 6], [4, 2]]}
        prompt: |
          A linear map sends $(1, 1)$ to $(@{A * [1, 1]})$ and $(3, 1)$ to $(@{A * [3, 1]})$. What is the entry in row 1, column 2 of its standard matrix?
        number:
          answer: A[1, 2]
          slips:
            - value: A[2, 1]
              why: That is row 2, column 1.
            - value: (A * [3, 1])[1]
              why: The given outputs are not the columns, since the inputs are not the standard basis.
        verify: near(answer, (transpose([A * [1, 1], A * [3, 1]]) * inv([[1, 3], [1, 1]]))[1, 2])
        steps:
          - title: Combine the inputs to isolate a basis vector
            text: |
              Their difference is $(2, 0)$, which must go to the difference of the outputs, $(@{A * [2, 0]})$.
          - title: Get the first column
            text: |
              Halving gives $T(1, 0) = (@{A * [1, 0]})$.
          - title: Get the second column
            text: |
              Take that from $T(1, 1)$ to leave $T(0, 1) = (@{A * [0, 1]})$. Its top entry is @{A[1, 2]}.
        takeaway: Whatever combination you take of the inputs, take the same one of the outputs.
  - id: composing-and-collapsing
    title: Composing and Collapsing
    cards:
      - title: Right to left
        text: |
          Doing $A$ and then $B$ sends $\mathbf{x}$ to $B(A\mathbf{x})$. So the combined matrix is $BA$, with the first map on the **right**.

          A counterclockwise rotation by $\theta$ has columns $(\cos\theta, \sin\theta)$ and $(-\sin\theta, \cos\theta)$. A horizontal **shear** adds a multiple of $y$ to $x$, and leaves $y$ as it was.
      - title: Kernel and range
        text: |
          The **kernel** of a map holds the inputs that it sends to zero, and the **range** holds its outputs.

          A linear map is **one-to-one** when its kernel is just zero, which needs a pivot in every column. It is **onto** when its range is the whole target space, which needs a pivot in every row.
    problems:
      - id: shear-then-turn
        title: A shear and a turn
        skill: 3
        variants:
          - {k: 2}
          - {k: 3}
          - {k: 5}
        let:
          S: '[[1, k], [0, 1]]'
          R: '[[0, -1], [1, 0]]'
        prompt: |
          Which matrix first shears $(x, y)$ to $(x + @{k}y, y)$, and then rotates 90° counterclockwise about the origin?
        choice:
          show: '$@{mat(it)}$'
          right: {value: R * S}
          wrong:
            - value: S * R
              why: That rotates first.
            - value: transpose(R) * S
              why: That rotates clockwise.
            - value: R * transpose(S)
              why: That uses a vertical shear.
        verify: z = (3 + 7 * k + 7i) * 1i; answer * [3, 7] == [re(z), im(z)]
        steps:
          - title: Write each map as a matrix
            text: |
              Use the images of the basis vectors.
              $$S = @{mat(S)} \quad R = @{mat(R)}$$
          - title: Decide on the order
            text: |
              The shear must touch the input first, so the product is $RS$.
          - title: Multiply
            text: |
              Each column of $S$ gets a quarter turn.
              $$RS = @{mat(R * S)}$$
        takeaway: The first transformation is written last.
      - id: where-the-point-goes
        title: Tracking a point
        skill: 3
        prompt: |
          The matrix $R$ rotates the plane 90° counterclockwise about the origin, and $F$ reflects it in the $x$-axis. Where does the product $FR$ send the point P?
        figures:
          - alt: P is at (3, 1). J is at (−1, 3), K at (1, 3), L at (−1, −3) and M at (1, −3).
            plot: |
              x -4..4 "x" step=1
              y -4..4 "y" step=1
              point 3,1 "P" orange
              point -1,3 "J" left
              point 1,3 "K" right
              point -1,-3 "L" left
              point 1,-3 "M" right
        choice:
          right: Point L
          wrong:
            - text: Point J
              why: That is its position before the reflection.
            - text: Point K
              why: That reflects first and rotates second, which is the product $RF$.
            - text: Point M
              why: That is a clockwise quarter turn with no reflection.
        steps:
          - title: Apply the factor that acts first
            text: |
              In $FR\mathbf{x}$, the rotation is next to the input. It sends $(x, y)$ to $(-y, x)$, so $(3, 1)$ goes to $(-1, 3)$.
          - title: Apply the reflection to the result
            text: |
              It negates the second coordinate, giving $(-1, -3)$, which is L.
          - title: Recognize the combined map
            text: |
              Overall, $(x, y)$ goes to $(-y, -x)$. That is a single reflection, in the line $y = -x$.
        takeaway: A rotation and a reflection usually give different results in different orders.
      - id: two-mirrors
        title: Two reflections in a row
        skill: 3
        kind: chain
        variants:
          - {a: 20, b: 55}
          - {a: 15, b: 70}
          - {a: 35, b: 60}
        prompt: |
          The plane is reflected in line 1 and then in line 2. They pass through the origin at @{a}° and @{b}° to the positive $x$-axis.

          The result is a counterclockwise rotation. Through what angle, between 0° and 360°?
        figures:
          - alt: Line 1 rises at @{a} degrees and line 2 at @{b} degrees, both through the origin.
            plot: |
              x -0.5..1.5 "x" bare
              y -0.4..1.1 "y" bare
              axes equal nogrid
              line 0,0 @{cosd(a)},@{sind(a)} "1" extend
              line 0,0 @{cosd(b)},@{sind(b)} "2" extend
        number:
          answer: 2 * (b - a)
          unit: °
          slips:
            - value: b - a
              why: That is the angle between the mirrors.
            - value: 360 - 2 * (b - a)
              why: That uses line 2 first.
        verify: F(t) = [[cosd(2 * t), sind(2 * t)], [sind(2 * t), -cosd(2 * t)]]; near(F(b) * F(a) * [1, 0], [cosd(answer), sind(answer)])
        steps:
          - title: Describe a reflection by angles
            text: |
              The mirror lies halfway between a direction and its image. So a mirror at $\alpha$ sends $\theta$ to $2\alpha - \theta$.
          - title: Apply the first mirror
            text: |
              In degrees, the direction $\theta$ becomes $@{2 * a} - \theta$.
          - title: Apply the second
            text: |
              That becomes $@{2 * b} - (@{2 * a} - \theta)$, so every direction gains @{2 * (b - a)}°.
        takeaway: Two reflections make a rotation through twice the angle between their mirrors.
      - id: shape-and-rank
        title: What shape and rank decide
        skill: 4
        prompt: |
          Match each standard matrix to the description of its map.
        match:
          - left: $5 \times 3$, rank 3
            right: One-to-one only
            why: Every column has a pivot, but two rows do not.
          - left: $3 \times 5$, rank 3
            right: Onto only
            why: Every row has a pivot, but two columns do not.
          - left: $4 \times 4$, rank 4
            right: Both
            why: It is invertible.
          - left: $4 \times 4$, rank 3
            right: Neither
            why: One row and one column lack a pivot.
        steps:
          - title: Compare the rank with the number of columns
            text: |
              They are equal for the tall matrix and the square one of rank 4. Only those have a zero kernel.
          - title: Compare it with the number of rows
            text: |
              They are equal for the wide matrix and the square one of rank 4. Only those fill their target space.
          - title: Put the two tests together
            text: |
              A square matrix passes both or fails both, and the others pass one each.
        takeaway: Columns decide whether a map is one-to-one, and rows decide whether it is onto.
      - id: map-on-polynomials
        title: A map on polynomials
        skill: 4
        kind: chain
        variants:
          - {a: 1, b: 3}
          - {a: 2, b: 5}
          - {a: -1, b: 4}
        prompt: |
          On polynomials of degree at most 2, let $T(p) = (p(@{a}), p(@{b}))$. This map is not one-to-one. Which polynomial has the same image as $t^2$?
        choice:
          show: '$@{poly(it, "t")}$'
          right: {value: '[0, a + b, -a * b]'}
          wrong:
            - value: '[1, -a - b, a * b]'
              why: That is in the kernel, so it has the same image as zero.
            - value: '[0, -a - b, a * b]'
              why: That has the image of $-t^2$.
            - value: '[0, a + b, a * b]'
              why: The constant changes sign when the kernel polynomial is subtracted.
        verify: dot(answer, [a^2, a, 1]) == a^2 and dot(answer, [b^2, b, 1]) == b^2
        steps:
          - title: Find the kernel
            text: |
              It holds the polynomials that vanish at both points, which are the multiples of $@{factor(a, "t")}@{factor(b, "t")}$.
          - title: Link the kernel to shared images
            text: |
              Two inputs have the same image when they differ by a multiple of $@{poly([1, -a - b, a * b], "t")}$.
          - title: Subtract one copy
            text: |
              Taking it from $t^2$ leaves $@{poly([a + b, -a * b], "t")}$.
        takeaway: A linear map confuses two inputs exactly when their difference is in its kernel.
  - id: changing-basis
    title: Changing Basis
    cards:
      - title: Translating coordinates
        text: |
          Put the vectors of a basis in the columns of $P$. Then $P$ turns coordinates in that basis into standard ones, and $P^{-1}$ goes back.

          In general, the matrix that converts **from** an old basis **to** a new one has as its columns the old basis vectors, written in new coordinates.
      - title: One map, many matrices
        text: |
          If a map has standard matrix $A$, then its matrix in the basis $P$ is $P^{-1}AP$. Reading from the right: translate to standard coordinates, apply the map, and translate back.

          Its columns are the images of the basis vectors, written in that same basis. The determinant and the **trace**, the sum of the diagonal, stay the same.
    problems:
      - id: old-in-terms-of-new
        title: From one basis to another
        skill: 5
        variants:
          - {M: [[2, 3], [1, 2]]}
          - {M: [[3, 5], [1, 2]]}
          - {M: [[1, 2], [4, 9]]}
        prompt: |
          Which matrix converts coordinates in the basis $\mathbf{b}_1, \mathbf{b}_2$ to coordinates in the basis $\mathbf{c}_1, \mathbf{c}_2$?
          $$\begin{aligned} \mathbf{b}_1 &= @{lincomb(M * [1, 0], ["\mathbf{c}_1", "\mathbf{c}_2"])} \\ \mathbf{b}_2 &= @{lincomb(M * [0, 1], ["\mathbf{c}_1", "\mathbf{c}_2"])} \end{aligned}$$
        choice:
          show: '$@{mat(it)}$'
          right: {value: M}
          wrong:
            - value: transpose(M)
              why: Each equation supplies a column, not a row.
            - value: round(inv(M))
              why: That converts in the opposite direction.
            - value: M * [[0, 1], [1, 0]]
              why: The first column must come from $\mathbf{b}_1$.
        verify: answer * [5, 7] == 5 * [M[1, 1], M[2, 1]] + 7 * [M[1, 2], M[2, 2]]
        steps:
          - title: Convert the simplest input
            text: |
              The old coordinates $(1, 0)$ stand for $\mathbf{b}_1$, whose new coordinates are $(@{M * [1, 0]})$.
          - title: Convert the other basis vector
            text: |
              Likewise, $(0, 1)$ must become $(@{M * [0, 1]})$.
          - title: Use those outputs as columns
            text: |
              No inverse is needed.
              $$@{mat(M)}$$
        takeaway: A conversion matrix lists the old basis vectors in new coordinates.
      - id: between-two-bases
        title: Two nonstandard bases
        skill: 5
        kind: chain
        variants:
          - {m: 2, M: [[3, 1], [-1, 2]]}
          - {m: 3, M: [[1, -2], [4, 3]]}
          - {m: 4, M: [[2, 3], [5, -1]]}
        let:
          B: '[[1, 1], [m, m + 1]] * M'
        prompt: |
          The old basis is $(@{B * [1, 0]})$, $(@{B * [0, 1]})$. The new basis is $(1, @{m})$, $(1, @{m + 1})$.

          In the matrix that converts old coordinates to new ones, what is in row 2, column 1?
        number:
          answer: M[2, 1]
          slips:
            - value: B[2, 1]
              why: That is a standard coordinate, not a coordinate in the new basis.
            - value: M[1, 2]
              why: That comes from the second old vector, so it belongs in column 2.
        verify: near(answer, det([[1, M[1, 1] + M[2, 1]], [m, m * M[1, 1] + (m + 1) * M[2, 1]]]))
        steps:
          - title: Say what the first column holds
            text: |
              It holds the weights $s$ and $t$ that build the first old vector from the new ones.
          - title: Write the equations for those weights
            text: |
              There is one for each component.
              $$s + t = @{B[1, 1]}, \quad @{m}s + @{m + 1}t = @{B[2, 1]}$$
          - title: Solve for the second weight
            text: |
              Eliminating $s$ gives $t = @{B[2, 1]} - @{m}(@{B[1, 1]}) = @{M[2, 1]}$.
        takeaway: Each column of a conversion matrix solves one linear system.
      - id: three-stage-recipe
        title: Applying a map in other coordinates
        skill: 6
        prompt: |
          The columns of $P$ form a basis in which a map has the matrix $D$. Order the stages for finding the image of a vector, with input and output in standard coordinates.
        order:
          - text: Multiply by $P^{-1}$
            why: The input has to be put into the special basis.
          - text: Multiply by $D$
            why: This matrix understands only coordinates in that basis.
          - text: Multiply by $P$
            why: The output has to return to standard coordinates.
        steps:
          - title: Check which coordinates the given matrix expects
            text: |
              $D$ takes and returns coordinates in the special basis, so it needs a translation on each side.
          - title: Find the direction of each translation
            text: |
              $P$ combines the basis vectors into a standard vector. So it is $P^{-1}$ that goes into the basis.
          - title: Write the result as one matrix
            text: |
              The stages act from the right, giving the standard matrix $PDP^{-1}$.
        takeaway: Track which coordinates each matrix takes in and gives out.
      - id: matrix-in-a-slanted-basis
        title: The same map in a new basis
        skill: 6
        kind: chain
        variants:
          - {A: [[2, 1], [3, 4]]}
          - {A: [[5, -2], [1, 3]]}
          - {A: [[1, 4], [2, 0]]}
        let:
          P: '[[1, 1], [0, 1]]'
          Q: '[[1, -1], [0, 1]]'
        prompt: |
          A map has the standard matrix below. Find its matrix in the ordered basis $(1, 0)$, $(1, 1)$, used for both input and output.
          $$@{mat(A)}$$
        choice:
          show: '$@{mat(it)}$'
          right: {value: Q * A * P}
          wrong:
            - value: A * P
              why: Those are the images, but still in standard coordinates.
            - value: P * A * Q
              why: The two translations are the wrong way around.
            - value: Q * A
              why: That converts the outputs, but feeds in the standard basis.
        verify: '[[1, 1], [0, 1]] * answer == A * [[1, 1], [0, 1]]'
        steps:
          - title: Apply the map to each new basis vector
            text: |
              The images are $(@{A * [1, 0]})$ and $(@{A * [1, 1]})$.
          - title: Find the rule for new coordinates
            text: |
              To build $(x, y)$, take $y$ of the second basis vector and $x - y$ of the first.
          - title: Convert the images and use them as columns
            text: |
              This is $P^{-1}AP$.
              $$@{mat(Q * A * P)}$$
        takeaway: Both the inputs and the outputs have to be expressed in the new basis.
      - id: missing-entry-after-change
        title: A partly known matrix
        skill: 6
        kind: chain
        variants:
          - {A: [[4, 1], [2, 3]], p: 1}
          - {A: [[2, 5], [1, 3]], p: 4}
          - {A: [[6, 2], [3, 2]], p: 3}
        let:
          t: A[1, 1] + A[2, 2]
          D: A[1, 1] * A[2, 2] - A[1, 2] * A[2, 1]
        prompt: |
          These matrices describe the same map of the plane in two bases. Find $x$.
          $$@{mat(A)} \quad \begin{bmatrix} @{p} & x \\ 1 & y \end{bmatrix}$$
        number:
          answer: p * (t - p) - D
          slips:
            - value: D - p * (t - p)
              why: The off-diagonal product is subtracted in a determinant.
        verify: P = transpose([[1, 0], A * [1, 0] - [p, 0]]); near(answer, (inv(P) * A * P)[1, 2])
        steps:
          - title: Find the numbers that no change of basis alters
            text: |
              The first matrix has trace @{t} and determinant @{D}.
          - title: Match the traces
            text: |
              That gives $y = @{t} - @{p} = @{t - p}$.
          - title: Match the determinants
            text: |
              We need $@{p * (t - p)} - x = @{D}$, so $x = @{p * (t - p) - D}$.
        takeaway: Trace and determinant belong to the map, not to the basis.
