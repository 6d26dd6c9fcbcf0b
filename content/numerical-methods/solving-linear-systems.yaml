skills:
  - Eliminate with partial pivoting
  - Solve a system from its LU factors
  - Find a condition number in the infinity norm
  - Bound a solution's error from its residual
  - Carry out Jacobi and Gauss-Seidel sweeps
  - Use diagonal dominance to guarantee convergence
lessons:
  - id: elimination-and-lu
    title: Elimination and LU
    cards:
      - title: Pivot on the largest entry
        text: |
          Gaussian elimination clears each column below its diagonal entry, the **pivot**. From each lower row it subtracts the pivot row times a **multiplier**: the entry to be cleared, divided by the pivot.

          A tiny pivot makes huge multipliers, which swamp the other rows' digits. **Partial pivoting** first swaps up the row with the largest absolute value in the current column, on or below the diagonal.

          For a column holding 1 and −4, the pivot is −4 and the multiplier is −0.25.
      - title: Factor once, solve many times
        text: |
          Elimination produces $PA = LU$. Here $U$ is the upper triangular result, $L$ holds the multipliers below a diagonal of ones, and $P$ records the row swaps. To solve $Ax = b$, work down and then up:
          $$Ly = Pb$$
          $$Ux = y$$
          Each row has just one new unknown. If $y_1 = 2$ and the next row says $3y_1 + y_2 = 7$, then $y_2 = 1$.

          Factoring takes about $\tfrac23n^3$ operations. Each right-hand side then takes only about $2n^2$.
    problems:
      - id: first-pivot-step
        title: One elimination with a swap
        skill: 1
        variants:
          - {a: 2, b: 3, c: -8, d: 4}
          - {a: 1, b: 5, c: -5, d: 2}
          - {a: 3, b: -2, c: -4, d: 6}
        let:
          m: a / c
        prompt: |
          Gaussian elimination with partial pivoting reduces this matrix to an upper triangular $U$, without rescaling any row. What is $u_{22}$?
          $$@{mat([[a, b], [c, d]])}$$
        number:
          answer: b - m * d
          decimals: 2
          slips:
            - value: d - c / a * b
              why: That pivots on @{a}. Pivots are compared by absolute value, so the rows must be swapped.
            - value: b + m * d
              why: That loses the multiplier's minus sign, and would not clear the first column.
        verify: near(c * answer, -det([[a, b], [c, d]])) and abs(c) > abs(a)
        steps:
          - title: Choose the pivot in the first column
            text: |
              The entry $@{c}$ is larger in size than @{a}, so its row goes on top.
              $$@{mat([[c, d], [a, b]])}$$
          - title: Find the multiplier
            text: |
              It is the entry to be cleared over the pivot.
              $$\frac{@{a}}{@{c}} = @{m}$$
          - title: Update the rest of the lower row
            text: |
              Subtract that multiple of the pivot row.
              $$u_{22} = @{b} - (@{m})(@{d}) = @{b - m * d}$$
        takeaway: Partial pivoting compares absolute values, which keeps every multiplier at most 1 in size.
      - id: forward-then-back
        title: Solving from stored factors
        skill: 2
        variants:
          - {l: 0.5, a: 4, b: 2, d: 2, p: 11, q: 10}
          - {l: 0.25, a: 8, b: 4, d: 2, p: 9, q: 4}
          - {l: 0.4, a: 5, b: 3, d: 4, p: 2, q: 15}
        let:
          y2: p - l * q
          x2: y2 / d
          x1: (q - b * x2) / a
        prompt: |
          A matrix has $PA = LU$, where $P$ swaps the two rows and
          $$L = @{mat([[1, 0], [l, 1]])}$$
          $$U = @{mat([[a, b], [0, d]])}$$
          Solve $Ax = b$ for $b = (@{p}, @{q})$. What is $x_1$?
        number:
          answer: x1
          decimals: 2
          slips:
            - value: (p - b * (q - l * p) / d) / a
              why: That leaves $b$ in its original order. Its entries must be swapped along with the rows.
            - value: (q - b * p / d) / a
              why: That skips the forward solve with $L$, which applies the elimination to the right-hand side.
            - value: x2
              why: That is $x_2$, the first value found in back substitution.
        verify: A = [[0, 1], [1, 0]] * [[1, 0], [l, 1]] * [[a, b], [0, d]]; near(answer, (inv(A) * [p, q])[1])
        steps:
          - title: Make the right-hand side fit the factors
            text: |
              Multiplying $Ax = b$ by $P$ gives $LUx = Pb$, and $Pb = (@{q}, @{p})$.
          - title: Solve downward with the lower factor
            text: |
              The first row of $Ly = Pb$ gives $y_1 = @{q}$, and the second then has one unknown.
              $$y_2 = @{p} - @{l} \times @{q} = @{y2}$$
          - title: Solve upward with the upper factor
            text: |
              The last row of $Ux = y$ is $@{d}x_2 = @{y2}$, so $x_2 = @{x2}$. Put that into the first row.
              $$x_1 = \frac{@{q} - @{b}(@{x2})}{@{a}} = @{x1}$$
        takeaway: Permute the right-hand side, go forward through L, and then go back through U.
      - id: second-pivot
        title: The pivot in the second column
        skill: 1
        kind: chain
        variants:
          - {p: 4, q: 8, a: 2, b: 5, c: 3, d: 1}
          - {p: 6, q: 12, a: 3, b: 8, c: 2, d: 1}
          - {p: 5, q: 10, a: 2, b: 7, c: 4, d: 2}
        let:
          u: b - a / p * q
          w: d - c / p * q
        prompt: |
          Gaussian elimination with partial pivoting is applied to this matrix, without rescaling any row. What is the **second** pivot?
          $$@{mat([[a, b, 1], [p, q, 2], [c, d, 7]])}$$
        choice:
          show: '$@{it}$'
          right: {value: w}
          wrong:
            - value: u
              why: That is on the diagonal after the first stage, but the entry below it is larger in size.
            - value: b
              why: That chooses from the original column. Clearing the first column changes those entries.
            - value: q
              why: That entry is in the first pivot's row, which is no longer a candidate.
        verify: 'v = [det([[p, q], [a, b]]), det([[p, q], [c, d]])] / p; near(abs(answer), max(abs(v))) and (near(answer, v[1]) or near(answer, v[2]))'
        steps:
          - title: Settle the first column
            text: |
              Its largest entry is @{p}, so that row moves to the top. The other rows have multipliers of $@{frac(a, p)}$ and $@{frac(c, p)}$.
          - title: Update the second column
            text: |
              Each lower row loses its multiplier times the pivot row's @{q}.
              $$@{b} - @{frac(a, p)} \times @{q} = @{u}$$
              $$@{d} - @{frac(c, p)} \times @{q} = @{w}$$
          - title: Compare the updated candidates
            text: |
              The entry $@{w}$ is larger in size than @{u}, so the last two rows swap and it becomes the pivot.
        takeaway: Each pivot is chosen from the updated matrix, among the rows not yet used.
      - id: many-load-cases
        title: The saving from reusing factors
        skill: 2
        kind: chain
        variants:
          - {n: 300, k: 100}
          - {n: 600, k: 50}
          - {n: 900, k: 200}
        let:
          R: n / 3
        prompt: |
          A structure's dense $@{n} \times @{n}$ system must be solved for @{k} different loads. Factoring costs $\tfrac23n^3$ operations, and **each** triangular solve costs $n^2$. One program factors afresh for every load, and another factors only once. How many times as many operations does the first use?
        number:
          answer: k * (R + 1) / (R + k)
          decimals: 1
          slips:
            - value: k
              why: That treats the triangular solves as free. Over @{k} loads they add up to a real share of the work.
            - value: k * (2 * R + 1) / (2 * R + k)
              why: That counts one triangular solve for each load. There is a forward one and a backward one.
        verify: near(answer * (2 / 3 * n^3 + sumOf(f(s) = n^2 + n^2, 1, k)), sumOf(g(s) = 2 / 3 * n^3 + n^2 + n^2, 1, k))
        steps:
          - title: Choose a convenient unit of work
            text: |
              Each load needs a forward and a backward solve, or $2n^2$ operations. Call that one unit. A factorization is then $n/3 = @{R}$ units.
          - title: Total each program's work
            text: |
              The first pays for both parts every time, and the second repeats only the solves.
              $$@{k}(@{R} + 1) = @{k * (R + 1)}$$
              $$@{R} + @{k} = @{R + k}$$
          - title: Compare the totals
            text: |
              The unit cancels from the ratio.
              $$\frac{@{k * (R + 1)}}{@{R + k}} \approx @{fix(k * (R + 1) / (R + k), 1)}$$
        takeaway: The factors depend only on the matrix, so pay the cubic cost once and reuse them.
      - id: tiny-pivot
        title: Elimination without a swap
        skill: 1
        kind: chain
        variants:
          - {p: 2, q: 5}
          - {p: 3, q: 7}
          - {p: 4, q: 6}
        prompt: |
          A machine rounds every result to 3 significant decimal digits. It solves this system by elimination and back substitution, **without** swapping rows. What does it return for $(x, y)$?
          $$\begin{aligned} 0.0001x + y &= @{p} \\ x + y &= @{q} \end{aligned}$$
        choice:
          show: '$(@{it[1]}, @{it[2]})$'
          right: {value: '[0, p]'}
          wrong:
            - value: '[q - p, p]'
              why: That is the true solution to three digits, which pivoting would give. Here $x$ is recovered from the first row.
            - value: '[q, 0]'
              why: That loses $y$ to rounding. It is the ratio of two large numbers, and comes out accurately.
            - value: '[0, q]'
              why: That gets $y$ from the original second row with $x$ dropped. Elimination changes that row's other entries too.
        verify: 'r(s) = s == 0 ? 0 : round(s / 10^floor(log10(abs(s))), 2) * 10^floor(log10(abs(s))); v = r(r(q - 1e4 * p) / r(1 - 1e4)); near(answer[2], v) and near(answer[1], r(r(p - v) / 1e-4))'
        steps:
          - title: Eliminate with the pivot as it stands
            text: |
              The multiplier is 10,000. In exact arithmetic, the second row would become
              $$-9999y = @{q - 10000 * p}$$
          - title: Round as the machine does
            text: |
              To three digits, those numbers are $-10000$ and $@{-10000 * p}$, so $y = @{p}$. The second equation's own 1 and @{q} have left no trace.
          - title: Substitute back into the pivot row
            text: |
              The tiny error in $y$ is divided by the tiny pivot.
              $$x = \frac{@{p} - @{p}}{0.0001} = 0$$
              The true $x$ is close to @{q - p}, which a row swap would have found.
        takeaway: A huge multiplier rounds away a row's information, even when the system itself is well-conditioned.
  - id: conditioning-and-residuals
    title: Conditioning and Residuals
    cards:
      - title: Measuring a matrix
        text: |
          In the **infinity norm**, a vector's size is its largest absolute entry, and a matrix's size is its largest row sum of absolute values. The **condition number** is
          $$\kappa = \|A\|\,\|A^{-1}\|$$
          It is at least 1, and large when $A$ is nearly singular relative to its size. A diagonal matrix holding 10 and 2 has $\kappa = 10 \times 0.5 = 5$.

          To invert a 2 by 2 matrix, swap its diagonal entries, negate the other two and divide by the determinant.
      - title: A small residual is not a small error
        text: |
          The **residual** of a computed $\hat x$ is $r = b - A\hat x$. The error $x - \hat x$ solves a system with the same matrix:
          $$A(x - \hat x) = r$$
          So its norm is at most $\|A^{-1}\|\,\|r\|$. In relative terms,
          $$\frac{\|x - \hat x\|}{\|x\|} \le \kappa\,\frac{\|r\|}{\|b\|}$$
          With $\kappa = 1000$, a relative residual of $10^{-5}$ guarantees only 1% accuracy. An error in the data $b$ is magnified in the same way.
    problems:
      - id: condition-two-by-two
        title: Condition number of a small matrix
        skill: 3
        variants:
          - {a: 4, b: -3, c: -2, d: 2}
          - {a: 3, b: -7, c: -1, d: 4}
          - {a: 6, b: -4, c: -5, d: 4}
        let:
          D: a * d - b * c
          N: max(a - b, d - c)
          M: max(d - b, a - c)
        prompt: |
          What is the condition number of this matrix in the infinity norm?
          $$A = @{mat([[a, b], [c, d]])}$$
        number:
          answer: N * M / D
          decimals: 2
          slips:
            - value: N * M
              why: That forgets to divide by the determinant when inverting.
            - value: N
              why: That is the norm of $A$ alone. It must be multiplied by the norm of the inverse.
            - value: '1'
              why: That takes the norm of the inverse to be the reciprocal of the norm, which it rarely is.
        verify: A = [[a, b], [c, d]]; near(answer, max(abs(A * [1, -1])) * max(abs(inv(A) * [1, 1])))
        steps:
          - title: Measure the matrix
            text: |
              Ignoring signs, its rows add to @{a - b} and @{d - c}, so its norm is @{N}.
          - title: Invert it
            text: |
              The determinant is $@{a * d} - @{b * c} = @{D}$.
              $$A^{-1} = \frac{1}{@{D}}@{mat([[d, -b], [-c, a]])}$$
          - title: Measure the inverse and multiply
            text: |
              Its larger row sum is $@{M}/@{D}$.
              $$\kappa = @{N} \times \frac{@{M}}{@{D}} = @{N * M / D}$$
        takeaway: The infinity-norm condition number is the largest absolute row sum of the matrix times that of its inverse.
      - id: residual-for-accuracy
        title: When a solver may stop
        skill: 4
        variants:
          - {N: 50, M: 40, B: 20, p: 0.1}
          - {N: 8, M: 500, B: 200, p: 1}
          - {N: 200, M: 25, B: 40, p: 0.5}
        let:
          K: N * M
          R: p / 100 * B / K
        prompt: |
          A system has $\|A\| = @{N}$, $\|A^{-1}\| = @{M}$ and $\|b\| = @{B}$. By the condition-number bound, what is the largest residual norm $\|r\|$ that guarantees a relative error of at most @{p}% in the solution?
        choice:
          show: '$@{sci(it, 2)}$'
          right: {value: R}
          wrong:
            - value: p / 100 * B
              why: That makes the relative residual @{p}%, but the relative error can be $\kappa$ times as large.
            - value: R / B
              why: That is the allowed relative residual. It must still be multiplied by the norm of $b$.
            - value: R * N
              why: That uses the norm of the inverse as the condition number, leaving out the norm of $A$.
        verify: smallest = B / N; worst = M * answer; near(100 * worst / smallest, p)
        steps:
          - title: Find how much the system can magnify
            text: |
              The condition number links relative residual to relative error.
              $$\kappa = @{N} \times @{M} = @{K}$$
          - title: Work back to the relative residual
            text: |
              After that magnification it may reach @{p / 100}.
              $$\frac{@{p / 100}}{@{K}} = @{sci(R / B, 2)}$$
          - title: Restore the scale of the right-hand side
            text: |
              The residual is relative to $\|b\|$.
              $$@{B}(@{sci(R / B, 2)}) = @{sci(R, 2)}$$
        takeaway: Set a solver's relative residual tolerance to the wanted accuracy divided by the condition number.
      - id: rank-conditioning
        title: Ranking four matrices
        skill: 3
        kind: chain
        prompt: |
          Order these matrices by their condition number in the infinity norm, smallest first.
          $$P = \begin{bmatrix} 1 & 9 \\ 0 & 1 \end{bmatrix}$$
          $$Q = \begin{bmatrix} 0.01 & 0 \\ 0 & 0.01 \end{bmatrix}$$
          $$R = \begin{bmatrix} 100 & 99 \\ 99 & 100 \end{bmatrix}$$
          $$S = \begin{bmatrix} 40 & 0 \\ 0 & 2 \end{bmatrix}$$
        order:
          - text: Matrix $Q$
            why: It is a multiple of the identity, so its condition number is 1 despite its tiny determinant.
          - text: Matrix $S$
            why: It stretches one direction 20 times as much as the other.
          - text: Matrix $P$
            why: Both it and its inverse have a norm of 10, which gives 100.
          - text: Matrix $R$
            why: Its rows are nearly parallel, and its condition number is 199.
        verify: 'k(A) = norm(A, "inf") * norm(inv(A), "inf"); k([[0.01, 0], [0, 0.01]]) < k([[40, 0], [0, 2]]) and k([[40, 0], [0, 2]]) < k([[1, 9], [0, 1]]) and k([[1, 9], [0, 1]]) < k([[100, 99], [99, 100]])'
        steps:
          - title: Start with the diagonal matrices
            text: |
              Their inverses hold the reciprocals, so $\kappa$ is the larger entry over the smaller. That is 1 for $Q$ and 20 for $S$.
          - title: Invert the triangular one
            text: |
              The inverse of $P$ just has −9 in place of 9, so $\kappa = 10 \times 10 = 100$.
          - title: Invert the full one
            text: |
              The determinant of $R$ is 199, and its inverse has entries of size $100/199$ and $99/199$. Those add to 1, so $\kappa$ equals the norm of $R$, which is 199.
        takeaway: A determinant's size says little about conditioning, since scaling a matrix leaves its condition number alone.
      - id: bound-from-residual
        title: A guarantee from a residual
        skill: 4
        kind: chain
        variants:
          - {p: 8.02, q: 4.99}
          - {p: 7.97, q: 5.01}
          - {p: 8.01, q: 4.96}
        let:
          r1: round(p - 8, 2)
          r2: round(q - 5, 2)
          R: max(abs(r1), abs(r2))
        prompt: |
          The estimate $\hat x = (1, 1)$ is offered for $Ax = b$, where $b = (@{p}, @{q})$ and
          $$A = \begin{bmatrix} 5 & 3 \\ 3 & 2 \end{bmatrix}$$
          In the infinity norm, what bound on its relative error do the condition number and the relative residual give, as a percentage?
        number:
          answer: 6400 * R / p
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * R / p
              why: That is the relative residual, before the condition number magnifies it.
            - value: 6400 * (abs(r1) + abs(r2)) / p
              why: That adds the sizes of the residual's entries. A vector's infinity norm is just the largest one.
            - value: 6400 * R
              why: That uses the residual without dividing by the norm of $b$.
        verify: A = [[5, 3], [3, 2]]; near(answer / 100 * norm([p, q], Infinity) / norm(A, "inf"), norm(inv(A), "inf") * norm([p, q] - A * [1, 1], Infinity))
        steps:
          - title: See how well the estimate fits the equations
            text: |
              Here $A\hat x = (8, 5)$, so $r = (@{r1}, @{r2})$. Its norm is @{R}, and that of $b$ is @{p}.
          - title: Find the condition number
            text: |
              The determinant is 1, so
              $$A^{-1} = \begin{bmatrix} 2 & -3 \\ -3 & 5 \end{bmatrix}$$
              Both matrices have a largest absolute row sum of 8, so $\kappa = 64$.
          - title: Magnify the relative residual
            text: |
              The equations are met to well within 1%, but the guarantee is far weaker.
              $$64 \times \frac{@{R}}{@{p}} \approx @{fix(6400 * R / p, 1)}\%$$
        takeaway: A residual certifies a solution only after it has been multiplied by the condition number.
      - id: worst-hidden-error
        title: The error that a residual can hide
        skill: 4
        kind: chain
        variants:
          - {b: 2, d: 2.01, t: 0.001}
          - {b: 3, d: 3.02, t: 0.005}
          - {b: 4, d: 4.05, t: 0.004}
        let:
          D: round(d - b, 2)
        prompt: |
          A solver accepts any $\hat x$ for which both entries of $b - A\hat x$ are at most @{t} in size, where
          $$A = @{mat([[1, b], [1, d]])}$$
          What is the largest absolute error that an entry of an accepted $\hat x$ can have?
        number:
          answer: (b + d) / D * t
          decimals: 3
          slips:
            - value: t
              why: That is the error when both residuals are at the limit with the same sign. Opposite signs are far worse.
            - value: (b + d) / D * t * (1 + d)
              why: That multiplies by the condition number, which links relative sizes. Absolute sizes need only the inverse's norm.
            - value: d / D * t
              why: That lets only one equation be off. Both can be, and their effects can add.
        verify: B = inv([[1, b], [1, d]]); near(answer, max(max(abs(B * [t, t])), max(abs(B * [t, -t]))))
        steps:
          - title: Link the error to the residual
            text: |
              The error is $A^{-1}r$. The determinant is only @{D}, so
              $$A^{-1} = @{mat([[d / D, -b / D], [-1 / D, 1 / D]])}$$
          - title: Choose the most harmful residual
            text: |
              The first row is the larger. Its entries differ in sign, so its two terms add when $r = (@{t}, -@{t})$.
          - title: Find the error that this causes
            text: |
              It is the inverse's norm times the tolerance, so that bound really is reached.
              $$(@{d / D} + @{b / D})(@{t}) = @{fix((b + d) / D * t, 3)}$$
        takeaway: The norm of the inverse is the most absolute error that one unit of residual can conceal.
  - id: iterative-solvers
    title: Solving by Sweeps
    cards:
      - title: Solve each equation for its own unknown
        text: |
          Rearrange the first equation for the first unknown, the second for the second, and so on. A **sweep** updates them all once. **Jacobi** uses only values from the previous sweep. **Gauss-Seidel** uses each new value as soon as it is found.

          Take $x = (6 - y)/2$ and $y = (8 - x)/4$, starting from zeros. Jacobi gives $(3, 2)$. Gauss-Seidel puts the new 3 into the second formula, and gives $(3, 1.25)$.
      - title: A heavy diagonal guarantees convergence
        text: |
          A matrix is **strictly diagonally dominant** by rows if, in every row, the diagonal entry's size exceeds the sum of the sizes of the others. A row holding −5 on the diagonal, with 1 and −3 beside it, passes.

          Both iterations then converge from any start. Without dominance they may or may not, and reordering the equations sometimes restores it.

          The errors obey the same update formulas with the constants removed. Tracing them through a sweep shows how fast they shrink or grow.
    problems:
      - id: jacobi-sweep
        title: One Jacobi sweep
        skill: 5
        variants:
          - {p: 14, q: 17, u: 1, v: 2}
          - {p: 9, q: 26, u: 3, v: 1}
          - {p: 19, q: 9, u: 2, v: 3}
        let:
          X: (p - v) / 4
          Y: (q - 2 * u) / 5
        prompt: |
          Starting from $(x, y) = (@{u}, @{v})$, what does one **Jacobi** sweep give for this system?
          $$\begin{aligned} 4x + y &= @{p} \\ 2x + 5y &= @{q} \end{aligned}$$
        choice:
          show: '$(@{it[1]}, @{it[2]})$'
          right: {value: '[X, Y]'}
          wrong:
            - value: '[X, (q - 2 * X) / 5]'
              why: That uses the new $x$ to update $y$, which is Gauss-Seidel.
            - value: '[(p + v) / 4, (q + 2 * u) / 5]'
              why: That moves the off-diagonal terms across without changing their signs.
            - value: '[p / 4, q / 5]'
              why: That drops the off-diagonal terms, as if the starting guess were zero.
        verify: near(answer, [u, v] + ([p, q] - [[4, 1], [2, 5]] * [u, v]) ./ [4, 5])
        steps:
          - title: Isolate each diagonal unknown
            text: |
              The first equation updates $x$, and the second updates $y$.
              $$x = \frac{@{p} - y}{4}, \quad y = \frac{@{q} - 2x}{5}$$
          - title: Update the first unknown
            text: |
              It uses the starting $y$.
              $$x = \frac{@{p} - @{v}}{4} = @{X}$$
          - title: Update the second from the old values
            text: |
              Jacobi holds the new $x$ back until the sweep is over, so use @{u}.
              $$y = \frac{@{q} - 2(@{u})}{5} = @{Y}$$
        takeaway: In a Jacobi sweep, every update reads the same old vector.
      - id: order-for-dominance
        title: Arranging equations for an iteration
        skill: 6
        prompt: |
          The unknowns are taken in the order $x$, $y$, $z$, $w$. Arrange the equations from top to bottom so that the matrix is strictly diagonally dominant by rows.
        order:
          - text: $-5x + y + 2z - w = 9$
            why: Its $x$ coefficient has size 5, against a total of 4 for the others.
          - text: $6x - 12y + z + 3w = 2$
            why: It has the system's largest $x$ coefficient, but within this row it is $y$ that dominates.
          - text: $x - y + 4z + w = 15$
            why: Its $z$ coefficient of 4 exceeds the others' total of 3.
          - text: $2x + y - 5z - 9w = 4$
            why: Its $w$ coefficient has size 9, against a total of 8.
        steps:
          - title: Find the only candidate in each equation
            text: |
              A dominant coefficient must be the largest in size within its own row. Those are $-5x$, $-12y$, $4z$ and $-9w$.
          - title: Put each candidate on the diagonal
            text: |
              The equation led by $x$ goes on top, followed by those led by $y$, $z$ and $w$. The right-hand sides play no part.
          - title: Confirm that each beats the rest of its row
            text: |
              Being largest is not enough, so add the other sizes.
              $$\begin{aligned} 5 &> 1 + 2 + 1 \\ 12 &> 6 + 1 + 3 \\ 4 &> 1 + 1 + 1 \\ 9 &> 2 + 1 + 5 \end{aligned}$$
        takeaway: Reordering equations leaves the solution alone, but can decide whether an iteration finds it.
      - id: gauss-seidel-sweep
        title: The end of a Gauss-Seidel sweep
        skill: 5
        variants:
          - {p: 16, q: 15, r: 20}
          - {p: 11, q: 19, r: 7}
          - {p: 21, q: 13, r: 30}
        let:
          X: (p - 1) / 5
          Y: (q - 2 * X + 1) / 4
          Z: (r - X - 2 * Y) / 5
        prompt: |
          Starting from $x = y = z = 1$, one **Gauss-Seidel** sweep updates $x$, $y$ and $z$ in that order. What is the new $z$?
          $$\begin{aligned} 5x - y + 2z &= @{p} \\ 2x + 4y - z &= @{q} \\ x + 2y + 5z &= @{r} \end{aligned}$$
        number:
          answer: Z
          decimals: 2
          slips:
            - value: (r - 3) / 5
              why: That uses the starting $x$ and $y$, as Jacobi would.
            - value: (r - X - (q - 1) / 2) / 5
              why: That finds $y$ from the old $x$. The new $x$ is already available by then.
        verify: near(answer, (inv([[5, 0, 0], [2, 4, 0], [1, 2, 5]]) * ([p, q, r] - [6, 5, 8]))[3] + 1)
        steps:
          - title: Update the first unknown from the starting guess
            text: |
              Nothing newer exists yet for $y$ or $z$.
              $$x = \frac{@{p} + 1 - 2}{5} = @{X}$$
          - title: Mix new and old in the second equation
            text: |
              Use the new $x$, while $z$ is still 1.
              $$y = \frac{@{q} - 2(@{X}) + 1}{4} = @{Y}$$
          - title: Finish with the third equation
            text: |
              Both of its other unknowns have now been updated.
              $$z = \frac{@{r} - @{X} - 2(@{Y})}{5} = @{Z}$$
        takeaway: Gauss-Seidel overwrites each unknown at once, so later equations in a sweep see the new values.
      - id: dominance-window
        title: Values that keep a matrix dominant
        skill: 6
        kind: chain
        variants:
          - {a: 3, b: 1, d: 9, c: 2}
          - {a: 4, b: 2, d: 12, c: 3}
          - {a: 2, b: 1, d: 10, c: 4}
        prompt: |
          What is the full range of positive $k$ for which strict diagonal dominance by rows guarantees that Jacobi iteration converges with this matrix?
          $$\begin{bmatrix} k & @{a} & -@{b} \\ k & -@{d} & -@{c} \\ 1 & -1 & k \end{bmatrix}$$
        choice:
          show: '$@{it[1]} < k < @{it[2]}$'
          right: {value: '[a + b, d - c]'}
          wrong:
            - value: '[a - b, d + c]'
              why: That adds the off-diagonal entries with their signs. Their absolute values must be added.
            - value: '[a, d]'
              why: That only makes each diagonal entry the largest in its row. It must beat the other two together.
            - value: '[2, d - c]'
              why: That takes the lower limit from the third row, but the first row demands more.
        verify: 'ok(k) = min(2 * abs([k, d, k]) - abs([[k, a, -b], [k, -d, -c], [1, -1, k]]) * [1, 1, 1]) > 0; ok(answer[1] + 0.01) and ok(answer[2] - 0.01) and not ok(answer[1]) and not ok(answer[2])'
        steps:
          - title: Test the rows where the parameter is on the diagonal
            text: |
              The first row needs $k > @{a} + @{b}$, and the third needs $k > 1 + 1$. The first is stricter.
          - title: Test the row where it is off the diagonal
            text: |
              The middle row's diagonal entry has size @{d}, and a large $k$ works against it.
              $$@{d} > k + @{c}$$
          - title: Require every row at once
            text: |
              One failing row loses the guarantee, so $@{a + b} < k < @{d - c}$. Outside this range, the test says nothing either way.
        takeaway: Diagonal dominance compares absolute values, and must hold in every row.
      - id: converges-without-dominance
        title: An iteration with no guarantee
        skill: 6
        kind: chain
        variants:
          - {a: 2, b: 5, c: 1, d: 4}
          - {a: 1, b: 2, c: 1, d: 4}
          - {a: 4, b: 6, c: 2, d: 5}
        let:
          q: b * c / (a * d)
          n: ceil(log(0.001) / log(q))
        prompt: |
          This system is not diagonally dominant, yet Gauss-Seidel converges on it, updating $x$ and then $y$. What is the fewest sweeps that cut a starting error in $y$ by a factor of at least 1000?
          $$\begin{aligned} @{lincomb([a, b], ["x", "y"])} &= 7 \\ @{lincomb([c, d], ["x", "y"])} &= 9 \end{aligned}$$
        number:
          answer: n
          slips:
            - value: ceil(log(0.001) / log(c / d))
              why: That uses only the second equation's factor. The first equation enlarges the error before the second shrinks it.
            - value: 2 * n
              why: That takes two sweeps for the error to pass from $y$ to $x$ and back, as Jacobi does.
            - value: n - 1
              why: That rounds the count down, and leaves the error slightly too large.
        verify: 't = (inv([[a, b], [c, d]]) * [7, 9])[2]; g(s) = (9 - c * (7 - b * s) / a) / d; abs(iterate(g, t + 1, answer) - t) <= 0.001 and abs(iterate(g, t + 1, answer - 1) - t) > 0.001'
        steps:
          - title: Write the updates for the errors
            text: |
              Subtracting the exact equations removes the right-hand sides.
              $$E_x = -@{frac(b, a)}E_y, \quad E_y = -@{frac(c, d)}E_x$$
          - title: Follow the error through one sweep
            text: |
              The new $x$ is used at once, so the error in $y$ picks up both factors.
              $$@{frac(b, a)} \times @{frac(c, d)} = @{q}$$
              This is below 1, so the strong row makes up for the weak one.
          - title: Count the sweeps
            text: |
              We need $@{q}^n \le 0.001$.
              $$\frac{\ln(0.001)}{\ln(@{q})} \approx @{fix(log(0.001) / log(q), 2)}$$
              Rounding up gives @{n} sweeps.
        takeaway: Diagonal dominance is sufficient but not necessary, since what matters is the error's factor over a whole sweep.
