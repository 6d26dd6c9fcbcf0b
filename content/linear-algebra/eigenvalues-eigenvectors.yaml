skills:
  - Check an eigenvector
  - Find real and complex eigenvalues
  - Find an eigenspace
  - Decide whether a matrix is diagonalizable
  - Compute powers by diagonalizing
  - Predict long-run behavior
lessons:
  - id: special-directions
    title: Special Directions
    cards:
      - title: Stretched but not turned
        text: |
          A nonzero vector $\mathbf{v}$ is an **eigenvector** of $A$ if the output stays on its line.
          $$A\mathbf{v} = \lambda\mathbf{v}$$
          The factor $\lambda$ is its **eigenvalue**, and it may be negative or zero. A matrix that sends $(1, 3)$ to $(-2, -6)$ has that vector as an eigenvector, with eigenvalue −2.
      - title: The characteristic equation
        text: |
          An eigenvector is a null vector of $A - \lambda I$, so that matrix must have determinant zero. For a two-by-two matrix with trace $T$ and determinant $D$, the condition is
          $$\lambda^2 - T\lambda + D = 0$$
          For any size, the eigenvalues, with repeats, add up to the trace and multiply to the determinant.
    problems:
      - id: which-is-an-eigenvector
        title: Testing four vectors
        skill: 1
        variants:
          - {A: [[1, 2], [4, 3]], k: 2}
          - {A: [[2, 1], [9, 2]], k: 3}
          - {A: [[3, 1], [8, 5]], k: 4}
        let:
          L: A[1, 1] + k * A[1, 2]
        prompt: |
          Which vector is an eigenvector of this matrix?
          $$@{mat(A)}$$
        choice:
          show: '$(@{it})$'
          right: {value: '[1, k]'}
          wrong:
            - value: '[k, 1]'
              why: Its image is $(@{A * [k, 1]})$, which points in another direction.
            - value: '[1, 0]'
              why: Its image is the first column, which leaves the horizontal axis.
            - value: '[0, 0]'
              why: The zero vector is excluded by the definition.
        verify: norm(answer) > 0 and det([answer, A * answer]) == 0
        steps:
          - title: Multiply each nonzero candidate by the matrix
            text: |
              | Input | Output |
              |---|---|
              | $(1, 0)$ | $(@{A * [1, 0]})$ |
              | $(@{k}, 1)$ | $(@{A * [k, 1]})$ |
              | $(1, @{k})$ | $(@{A * [1, k]})$ |
          - title: Look for one factor that fits both entries
            text: |
              Only in the last row is the output a multiple of the input.
          - title: Name the eigenvalue
            text: |
              The vector $(1, @{k})$ is stretched by @{L}.
        takeaway: Checking an eigenvector takes one multiplication and no determinant.
      - id: force-an-eigenvector
        title: Choosing an entry to fit
        skill: 1
        kind: chain
        variants:
          - {a: 3, b: 1, d: 2, m: 2}
          - {a: 1, b: 2, d: 4, m: 3}
          - {a: 5, b: 3, d: 1, m: -2}
        let:
          L: a + b * m
        prompt: |
          For which $k$ is $(1, @{m})$ an eigenvector of this matrix?
          $$\begin{bmatrix} @{a} & @{b} \\ k & @{d} \end{bmatrix}$$
        number:
          answer: (L - d) * m
          slips:
            - value: L
              why: That is the eigenvalue.
        verify: det([[1, m], [[a, b], [answer, d]] * [1, m]]) == 0
        steps:
          - title: Compute the image
            text: |
              It is $(@{L}, k @{signed(d * m)})$.
          - title: Get the eigenvalue from the known entry
            text: |
              The first entry went from 1 to @{L}, so that is the factor.
          - title: Make the other entry agree
            text: |
              It must be $@{L}(@{m}) = @{L * m}$, so $k = @{(L - d) * m}$.
        takeaway: Every entry of an eigenvector is scaled by the same factor.
      - id: two-real-eigenvalues
        title: Eigenvalues of a small matrix
        skill: 2
        variants:
          - {A: [[4, 2], [1, 3]], r: 5, s: 2}
          - {A: [[1, 6], [5, 2]], r: 7, s: -4}
          - {A: [[2, 3], [4, -2]], r: 4, s: -4}
        prompt: |
          Find the greater of the two eigenvalues.
          $$@{mat(A)}$$
        number:
          answer: r
          slips:
            - value: max(A[1, 1], A[2, 2])
              why: Reading eigenvalues from the diagonal needs a triangular matrix.
        verify: det(A - answer * [[1, 0], [0, 1]]) == 0 and 2 * answer > trace(A)
        steps:
          - title: Find the trace and determinant
            text: |
              The trace is @{r + s}, and the determinant is $@{A[1, 1]}(@{A[2, 2]}) - @{A[1, 2]}(@{A[2, 1]}) = @{r * s}$.
          - title: Write the characteristic equation
            text: |
              The trace enters with a minus sign.
              $$@{poly([1, -r - s, r * s], "\lambda")} = 0$$
          - title: Solve it
            text: |
              It factors as $@{factor(r, "\lambda")}@{factor(s, "\lambda")}$, so the greater eigenvalue is @{r}.
        takeaway: Check eigenvalues by adding them to get the trace and multiplying them to get the determinant.
      - id: complex-pair
        title: A matrix with no real eigenvector
        skill: 2
        variants:
          - {A: [[1, -5], [2, 3]], p: 2, q: 3}
          - {A: [[4, -5], [1, 2]], p: 3, q: 2}
          - {A: [[3, -4], [5, -1]], p: 1, q: 4}
        prompt: |
          Find the eigenvalues.
          $$@{mat(A)}$$
        choice:
          show: '$@{it[1]} \pm @{it[2]}i$'
          right: {value: '[p, q]'}
          wrong:
            - value: '[-p, q]'
              why: These add up to minus the trace.
            - value: '[2 * p, 2 * q]'
              why: The quadratic formula divides both parts by 2.
            - value: '[p, q^2]'
              why: The square root has not been taken.
        verify: z = complex(answer[1], answer[2]); near((A[1, 1] - z) * (A[2, 2] - z), A[1, 2] * A[2, 1])
        steps:
          - title: Form the characteristic polynomial
            text: |
              With trace @{2 * p} and determinant @{p^2 + q^2}, it is $@{poly([1, -2 * p, p^2 + q^2], "\lambda")}$.
          - title: Complete the square
            text: |
              The right side comes out negative, so the roots are not real.
              $$(\lambda - @{p})^2 = -@{q^2}$$
          - title: Take both square roots
            text: |
              The eigenvalues are $@{p} \pm @{q}i$.
        takeaway: The nonreal eigenvalues of a real matrix come in conjugate pairs.
      - id: eigenvalue-from-clues
        title: An eigenvalue from clues
        skill: 2
        kind: chain
        variants:
          - {s: 6, t: 4}
          - {s: 9, t: 5}
          - {s: 7, t: 2}
        prompt: |
          A $3 \times 3$ matrix is singular and has trace @{t}. The entries in each row add up to @{s}. What is its smallest eigenvalue?
        number:
          answer: t - s
          slips:
            - value: 0
              why: Zero is an eigenvalue, but the trace forces a negative one.
        verify: M = [[0, 0, s], [0, t - s, 2 * s - t], [0, 0, s]]; answer < 0 and det(M - answer * identity(3)) == 0
        steps:
          - title: Turn the row sums into an eigenvector
            text: |
              Multiplying by $(1, 1, 1)$ adds up each row. So that vector has eigenvalue @{s}.
          - title: Use the fact that it is singular
            text: |
              Some nonzero vector is sent to zero, so 0 is an eigenvalue.
          - title: Get the third from the trace
            text: |
              It is $@{t} - @{s} - 0 = @{t - s}$, the smallest of the three.
        takeaway: The trace gives the last eigenvalue once the others are known.
  - id: enough-eigenvectors
    title: Enough Eigenvectors
    cards:
      - title: Eigenspaces
        text: |
          The **eigenspace** of $\lambda$ is the null space of $A - \lambda I$. Subtract the eigenvalue from the diagonal only, and then row reduce.

          At least one free variable must appear. If none does, the number was not an eigenvalue. Any nonzero multiple of an eigenvector is an equally good answer.
      - title: When a matrix is diagonalizable
        text: |
          A matrix is **diagonalizable** when its eigenvectors can form a basis. Different eigenvalues always give independent eigenvectors, so if complex numbers are allowed, only a repeated root can cause a shortage.

          A root that is repeated $k$ times has an eigenspace of dimension from 1 to $k$. Diagonalizing needs the full $k$ for every root.
    problems:
      - id: eigenvector-for-a-value
        title: An eigenvector from its eigenvalue
        skill: 3
        variants:
          - {a: 2, b: 3, c: 4, d: 1, L: -2}
          - {a: 1, b: 2, c: 3, d: 2, L: 4}
          - {a: 3, b: 5, c: 2, d: 0, L: 5}
        prompt: |
          This matrix has the eigenvalue @{L}. Which vector spans its eigenspace?
          $$@{mat([[a, b], [c, d]])}$$
        choice:
          show: '$(@{it})$'
          right: {value: '[b, L - a]'}
          wrong:
            - value: '[a - L, b]'
              why: That is a row of $A - \lambda I$, and an eigenvector is perpendicular to it.
            - value: '[b, a - L]'
              why: With these signs the two terms add up, where they should cancel.
            - value: '[b, -a]'
              why: That uses the first row without subtracting the eigenvalue.
        verify: '[[a, b], [c, d]] * answer == L * answer'
        steps:
          - title: Subtract the eigenvalue along the diagonal
            text: |
              The rows come out proportional, as they must.
              $$@{mat([[a - L, b], [c, d - L]])}$$
          - title: Keep one equation
            text: |
              The first row says $@{lincomb([a - L, b], ["x", "y"])} = 0$.
          - title: Pick a convenient solution
            text: |
              Taking $x = @{b}$ avoids fractions, and gives $(@{b}, @{L - a})$.
        takeaway: To solve $ax + by = 0$, swap the coefficients and change one sign.
      - id: eigenspaces-of-a-mirror
        title: Eigenvectors of a reflection
        skill: 3
        kind: chain
        variants:
          - {m: 2}
          - {m: 3}
          - {m: 5}
        prompt: |
          A matrix reflects the plane in the line $y = @{m}x$. Which vector spans its eigenspace for the eigenvalue −1?
        choice:
          show: '$(@{it})$'
          right: {value: '[-m, 1]'}
          wrong:
            - value: '[-1, -m]'
              why: That lies along the mirror, so its eigenvalue is 1.
            - value: '[1, -m]'
              why: Negating the slope does not give a perpendicular line.
            - value: '[m, 1]'
              why: Swapping the entries is not enough without a change of sign.
        verify: '[[1 - m^2, 2 * m], [2 * m, m^2 - 1]] * answer == -(1 + m^2) * answer'
        steps:
          - title: Say what the eigenvalue means in the picture
            text: |
              The vector must be sent to its exact opposite.
          - title: Find which vectors a mirror reverses
            text: |
              They are the ones perpendicular to it. This mirror runs along $(1, @{m})$.
          - title: Make the dot product zero
            text: |
              The vector $(-@{m}, 1)$ does it.
        takeaway: The eigenvectors of a geometric map can often be seen without its matrix.
      - id: dimension-of-an-eigenspace
        title: A large eigenspace
        skill: 3
        kind: chain
        variants:
          - {n: 5, a: 7, b: 2}
          - {n: 8, a: 4, b: 1}
          - {n: 6, a: 1, b: 3}
        prompt: |
          A square matrix with @{n} rows has @{a} all along its diagonal and @{b} everywhere else. What is the dimension of its eigenspace for $\lambda = @{a - b}$?
        number:
          answer: n - 1
          slips:
            - value: 1
              why: That is the rank of $A - \lambda I$, not its nullity.
        verify: answer * (a - b) + a + (n - 1) * b == n * a
        steps:
          - title: Subtract the eigenvalue from the diagonal
            text: |
              Every entry of the new matrix is @{b}.
          - title: Find its rank
            text: |
              All the rows are equal, so there is one pivot. The only condition is that the entries of the vector add up to zero.
          - title: Count the free variables
            text: |
              There are $@{n} - 1 = @{n - 1}$.
        takeaway: The dimension of an eigenspace is the size of the matrix minus the rank after subtracting the eigenvalue.
      - id: the-defective-one
        title: A matrix that falls short
        skill: 4
        variants:
          - {a: 3, b: 5}
          - {a: 4, b: 2}
        prompt: |
          Which matrix is **not** diagonalizable?
        choice:
          right: $@{mat([[a, 1], [0, a]])}$
          wrong:
            - text: $@{mat([[a, 0], [0, a]])}$
              why: Its eigenvalue is repeated, but it is already diagonal.
            - text: $@{mat([[a, 1], [0, b]])}$
              why: Its two different eigenvalues give two independent eigenvectors.
            - text: $@{mat([[a, 1], [0, 0]])}$
              why: It is singular, but its eigenvalues @{a} and 0 are different.
        steps:
          - title: Read the eigenvalues
            text: |
              All four matrices are triangular. The two with different diagonal entries are diagonalizable.
          - title: Subtract the repeated eigenvalue from the others
            text: |
              The diagonal matrix becomes zero, so every nonzero vector is an eigenvector. The other keeps the row $(0, 1)$.
          - title: Count the eigenvectors in that case
            text: |
              That row forces $y = 0$, so they fill only a line and cannot form a basis.
        takeaway: A repeated eigenvalue is a warning, and the eigenspace gives the verdict.
      - id: rescue-with-one-entry
        title: An entry that allows diagonalizing
        skill: 4
        kind: chain
        variants:
          - {L: 2, M: 4, a: 3, b: 6}
          - {L: 1, M: 5, a: 2, b: 6}
          - {L: 5, M: 3, a: 4, b: 5}
        prompt: |
          For which $k$ is this matrix diagonalizable?
          $$\begin{bmatrix} @{L} & @{a} & k \\ 0 & @{M} & @{b} \\ 0 & 0 & @{L} \end{bmatrix}$$
        number:
          answer: a * b / (M - L)
          slips:
            - value: 0
              why: With a zero there, $A - @{coef(L, "I")}$ still has two independent rows.
        verify: A = [[L, a, answer], [0, M, b], [0, 0, L]]; max(abs((A - L * identity(3)) * (A - M * identity(3)))) == 0
        steps:
          - title: Find the eigenvalue that could cause trouble
            text: |
              The eigenvalue @{L} occurs twice, so its eigenspace must be a plane.
          - title: Turn that into a condition on rank
            text: |
              Subtracting it leaves the nonzero rows $(0, @{a}, k)$ and $(0, @{M - L}, @{b})$. For two free variables, they must be proportional.
          - title: Match the ratio
            text: |
              The first is @{a / (M - L)} times the second, so $k = @{a * b / (M - L)}$.
        takeaway: A matrix with a double eigenvalue is diagonalizable only if $A - \lambda I$ has two free variables.
  - id: powers-and-the-long-run
    title: Powers and the Long Run
    cards:
      - title: Powers the easy way
        text: |
          With eigenvectors in the columns of $P$, and their eigenvalues in the same order along the diagonal of $D$, we have $A = PDP^{-1}$. In a power, the inner factors cancel.
          $$A^n = PD^nP^{-1}$$
          In words: split a vector into eigenvectors, multiply each part by its own $\lambda^n$, and add the parts again.
      - title: The largest eigenvalue takes over
        text: |
          When $\mathbf{x}_{n+1} = A\mathbf{x}_n$, a part with $|\lambda| < 1$ dies away, a part with $\lambda = 1$ stays fixed, and a part with $|\lambda| > 1$ grows.

          If one eigenvalue is larger in size than all the others, almost every start lines up with its eigenvector. A complex pair $a \pm bi$ has the size $\sqrt{a^2 + b^2}$, and makes the state circle as it grows or shrinks.
    problems:
      - id: power-on-a-mixture
        title: A power applied to a vector
        skill: 5
        variants:
          - {r: 2, n: 6, a: 3, b: 1}
          - {r: 3, n: 4, a: 2, b: 5}
          - {r: 2, n: 7, a: 1, b: 4}
        prompt: |
          $A$ has eigenvector $(1, 1)$ with eigenvalue @{r}, and eigenvector $(1, -1)$ with eigenvalue −1.

          Find the first entry of $A^@{n}\mathbf{x}$, where $\mathbf{x} = (@{a + b}, @{a - b})$.
        number:
          answer: a * r^n + b * (-1)^n
          slips:
            - value: (a + b) * r^n
              why: Only part of the vector lies along the first eigenvector.
        verify: near(answer, (([[r - 1, r + 1], [r + 1, r - 1]] / 2)^n * [a + b, a - b])[1])
        steps:
          - title: Split the vector into eigenvectors
            text: |
              Half the sum and half the difference of its entries give the weights, @{a} and @{b}.
          - title: Scale each part by its own power
            text: |
              The weights become $@{a} \times @{r}^@{n} = @{a * r^n}$ and $@{b}(-1)^@{n} = @{b * (-1)^n}$.
          - title: Recombine
            text: |
              Both eigenvectors start with 1, so the first entry is @{a * r^n + b * (-1)^n}.
        takeaway: On each eigenvector, a matrix power acts as an ordinary power.
      - id: entry-of-a-power
        title: An entry of a high power
        skill: 5
        kind: chain
        variants:
          - {r: 2, m: 3, n: 8}
          - {r: 3, m: 2, n: 5}
          - {r: 4, m: 2, n: 4}
        prompt: |
          Diagonalize $A$ to find the top right entry of $A^@{n}$.
          $$A = @{mat([[1, m * (r - 1)], [0, r]])}$$
        number:
          answer: m * (r^n - 1)
          slips:
            - value: m * r^n
              why: That is an entry of $PD^@{n}$, before multiplying by $P^{-1}$.
        verify: answer == ([[1, m * (r - 1)], [0, r]]^n)[1, 2]
        steps:
          - title: Find the eigenvectors
            text: |
              The diagonal gives eigenvalues 1 and @{r}. Their eigenvectors are $(1, 0)$ and $(@{m}, 1)$.
          - title: Raise the diagonal factor to the power
            text: |
              That scales the second column of $P$ by @{r^n}.
              $$PD^@{n} = @{mat([[1, m * r^n], [0, r^n]])}$$
          - title: Multiply by the inverse
            text: |
              The second column of $P^{-1}$ is $(-@{m}, 1)$. So the entry is $-@{m} + @{m * r^n} = @{m * (r^n - 1)}$.
        takeaway: Only the diagonal factor is raised to the power.
      - id: fate-from-eigenvalues
        title: Four long-run fates
        skill: 6
        prompt: |
          A state in the plane is multiplied by the same matrix again and again. Match its eigenvalues to what happens from a typical start.
        match:
          - left: 0.9 and 0.4
            right: Shrinks to zero without circling
            why: Both are real and smaller than 1 in size.
          - left: 1 and −0.6
            right: Settles at a nonzero point
            why: One part stays fixed while the other fades.
          - left: 0.5 and −1.3
            right: Grows while flipping sides
            why: The eigenvalue of greatest size is negative and beyond −1.
          - left: $0.8 \pm 0.8i$
            right: Spirals outward
            why: Their size is about 1.13.
        steps:
          - title: Find the largest size in each pair
            text: |
              They are 0.9, 1, 1.3 and $\sqrt{0.64 + 0.64} \approx 1.13$.
          - title: Compare it with 1
            text: |
              The first system decays, the second settles, and the last two grow.
          - title: Use the type of eigenvalue to describe the growth
            text: |
              A negative factor flips the state at each step. The complex pair turns it around the origin.
        takeaway: Under repeated multiplication, growth or decay depends on the sizes of the eigenvalues, not on their signs or real parts.
      - id: steady-population
        title: Where the bikes end up
        skill: 6
        kind: chain
        variants:
          - {p: 10, q: 30, N: 800}
          - {p: 25, q: 15, N: 400}
          - {p: 20, q: 30, N: 900}
        prompt: |
          Each day, @{p}% of the bikes uptown move downtown, and @{q}% of those downtown move uptown. The rest stay. All @{N} start uptown.

          In this model, what number does the uptown count approach?
        number:
          answer: N * q / (p + q)
          slips:
            - value: N * p / (p + q)
              why: That is the downtown count.
        verify: near(answer, iterate(f(x) = x * (1 - p / 100) + (N - x) * q / 100, N, 80))
        steps:
          - title: Find the eigenvalues of the daily matrix
            text: |
              Its columns add up to 1, so 1 is an eigenvalue. The trace gives the other, @{1 - (p + q) / 100}, whose part dies out.
              $$@{mat([[100 - p, q], [p, 100 - q]] / 100)}$$
          - title: Find the eigenvector that lasts
            text: |
              A fixed state has equal flows each way, so $@{p}u = @{q}d$. That is the direction $(@{q}, @{p})$.
          - title: Scale it to the total
            text: |
              No bikes are lost.
              $$@{N} \times \frac{@{q}}{@{p + q}} = @{N * q / (p + q)}$$
        takeaway: A steady state is an eigenvector with eigenvalue 1, scaled to the conserved total.
      - id: limiting-ratio
        title: Young and adult animals
        skill: 6
        kind: chain
        variants:
          - {f: 6, s: 0.5, t: 0.5, L: 2}
          - {f: 3, s: 0.5, t: 0.5, L: 1.5}
          - {f: 8, s: 0.3, t: 0.8, L: 2}
        prompt: |
          The numbers of young, $y$, and of adults, $a$, start positive and change each year as shown. What does the ratio $y/a$ approach?
          $$\begin{aligned} y_{n+1} &= @{f}a_n \\ a_{n+1} &= @{s}y_n + @{t}a_n \end{aligned}$$
        number:
          answer: f / L
          slips:
            - value: L
              why: That is the yearly growth factor.
            - value: f
              why: That compares this year's young with last year's adults.
        verify: v = [[0, f], [s, t]]^100 * [1, 1]; near(answer, v[1] / v[2])
        steps:
          - title: Find the eigenvalues
            text: |
              The characteristic polynomial is $\lambda^2 - @{t}\lambda - @{f * s}$, with roots @{L} and @{t - L}.
          - title: Decide which one dominates
            text: |
              The root @{L} is larger in size, so the population lines up with its eigenvector.
          - title: Read the ratio from that eigenvector
            text: |
              The first equation becomes $@{L}y = @{f}a$, so the ratio is @{f / L}.
        takeaway: The dominant eigenvalue gives the growth rate, and its eigenvector gives the proportions.
