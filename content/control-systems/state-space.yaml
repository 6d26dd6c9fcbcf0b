skills:
  - Write a model as state-space matrices
  - Get poles and a transfer function from a state-space model
  - Test whether a system is controllable
  - Place poles with state feedback
  - Test whether a system is observable
  - Choose an observer's gains
lessons:
  - id: state-models
    title: State-Space Models
    cards:
      - title: First-order equations in a matrix
        text: |
          A **state-space model** collects first-order equations for the state vector $x$.
          $$\dot x = Ax + Bu \qquad y = Cx + Du$$
          Row $k$ of $A$ and $B$ is the equation for $\dot x_k$, with that derivative alone on the left.

          For $\ddot y + 3\dot y + 2y = u$, choose $x_1 = y$ and $x_2 = \dot y$. Then $\dot x_1 = x_2$ and $\dot x_2 = -2x_1 - 3x_2 + u$.
          $$A = \begin{bmatrix} 0 & 1 \\ -2 & -3 \end{bmatrix} \quad B = \begin{bmatrix} 0 \\ 1 \end{bmatrix}$$
          This pattern is called **companion form**.
      - title: Back to a transfer function
        text: |
          Transforming gives $(sI - A)X = BU$, so
          $$G(s) = C(sI - A)^{-1}B + D$$
          The system's poles are the **eigenvalues** of $A$, the roots of $\det(sI - A)$. For two states, that determinant is
          $$s^2 - (\text{trace}\,A)\,s + \det A$$
          The trace is the sum of the diagonal. To invert a 2 × 2 matrix, swap its diagonal entries, negate the other two and divide by the determinant.

          $D$ is the value that $G$ approaches at high frequency. For example, $(s + 4)/(s + 1)$ is $1 + 3/(s + 1)$, so $D = 1$.
    problems:
      - id: equation-to-matrix
        title: The system matrix of a second-order equation
        skill: 1
        variants:
          - {m: 2, b: 6, k: 16}
          - {m: 4, b: 20, k: 24}
          - {m: 3, b: 12, k: 30}
        prompt: |
          A system obeys $@{m}\ddot y + @{b}\dot y + @{k}y = u$. With the states $x_1 = y$ and $x_2 = \dot y$, what is $A$ in $\dot x = Ax + Bu$?
        choice:
          show: '$@{mat([[0, 1], it])}$'
          right: {value: '[-k / m, -b / m]'}
          wrong:
            - value: '[-b / m, -k / m]'
              why: That follows the order of the equation. The first column multiplies $y$, and the second multiplies $\dot y$.
            - value: '[-k, -b]'
              why: That is the equation for $@{m}\ddot y$. It must be divided by @{m}.
            - value: '[k / m, b / m]'
              why: Both terms change sign when they move to the right side.
        verify: near(m * (answer * [1, 7]), -(b * 7 + k))
        steps:
          - title: Write the equation that the choice of states gives
            text: |
              Since $x_2$ is the derivative of $x_1$, the top row says $\dot x_1 = x_2$. Its entries are 0 and 1.
          - title: Solve for the highest derivative
            text: |
              Move the other terms across and divide by @{m}.
              $$\ddot y = -@{k / m}y - @{b / m}\dot y + \frac{u}{@{m}}$$
          - title: List the coefficients in the order of the states
            text: |
              This is $\dot x_2$. The term in $u$ belongs to $B$, which leaves
              $$A = @{mat([[0, 1], [-k / m, -b / m]])}$$
        takeaway: The last row of a companion matrix holds the negated coefficients, starting from the lowest derivative.
      - id: motor-matrix-entries
        title: The entries of a motor's matrix
        skill: 1
        variants:
          - {L: 0.01, R: 2, k: 0.1, J: 0.002, b: 0.004}
          - {L: 0.02, R: 3, k: 0.4, J: 0.01, b: 0.05}
        prompt: |
          A motor's current $I$ and speed $\omega$ obey
          $$\begin{aligned} @{L}\dot I + @{R}I + @{k}\omega &= v \\ @{J}\dot\omega + @{b}\omega &= @{k}I \end{aligned}$$
          Take $x_1 = I$ and $x_2 = \omega$. Match each entry of the system matrix $A$ to its value.
        match:
          - left: Row 1, column 1
            right: '$@{-R / L}$'
            why: Resistance makes the current decay.
          - left: Row 1, column 2
            right: '$@{-k / L}$'
            why: Speed creates a back emf, which drives the current down.
          - left: Row 2, column 1
            right: '$@{k / J}$'
            why: Current creates a torque, which drives the speed up.
          - left: Row 2, column 2
            right: '$@{-b / J}$'
            why: Friction makes the speed decay.
        steps:
          - title: Isolate the derivative of the current
            text: |
              Move the other terms to the right and divide by @{L}.
              $$\dot I = -@{R / L}I - @{k / L}\omega + @{1 / L}v$$
          - title: Isolate the derivative of the speed
            text: |
              The torque is already on the right, so it keeps its sign. Divide by @{J}.
              $$\dot\omega = @{k / J}I - @{b / J}\omega$$
          - title: Arrange the coefficients
            text: |
              The row says which state is changing, and the column says which state causes the change.
              $$A = @{mat([[-R / L, -k / L], [k / J, -b / J]])}$$
        takeaway: Each entry of the system matrix is the effect of its column's state on the rate of its row's state.
      - id: slowest-mode
        title: The slower mode of two linked tanks
        skill: 2
        variants:
          - {a: 3, b: 2, c: 1, d: 4}
          - {a: 6, b: 2, c: 3, d: 7}
          - {a: 7, b: 2, c: 4, d: 9}
        let:
          tr: a + d
          dt: a * d - b * c
          p: (tr - sqrt(tr^2 - 4 * dt)) / 2
        prompt: |
          The levels in two linked tanks obey $\dot x = Ax$, with time in hours.
          $$A = @{mat([[-a, b], [c, -d]])}$$
          What is the time constant of the slower mode?
        number:
          answer: 1 / p
          decimals: 2
          unit: h
          slips:
            - value: 1 / a
              why: That reads a pole from the diagonal. Each tank affects the other, which moves the poles away from those entries.
            - value: 1 / (tr - p)
              why: That belongs to the faster mode. The slower pole is the one nearer zero.
        verify: 'f(t, u) = [-a * u[1] + b * u[2], c * u[1] - d * u[2]]; v = ode(f, 0, [1e6, 1e6], 2.5); near(-v[1] / f(0, v)[1], answer, 0.005)'
        steps:
          - title: Form the characteristic polynomial
            text: |
              The poles are the roots of $\det(sI - A)$.
              $$\begin{aligned} &(s + @{a})(s + @{d}) - @{b} \times @{c} \\ &= @{poly([1, tr, dt], "s")} \end{aligned}$$
          - title: Find its roots
            text: |
              It factors as $(s + @{p})(s + @{tr - p})$, so the modes decay as $e^{-@{p}t}$ and $e^{-@{tr - p}t}$.
          - title: Take the one that lasts longer
            text: |
              A time constant is the reciprocal of a decay rate.
              $$\tau = \frac{1}{@{p}} = @{fix(1 / p, 2)}\ \text{h}$$
        takeaway: The poles of a state-space model are the eigenvalues of its system matrix, not its diagonal entries.
      - id: matrices-to-transfer-function
        title: A transfer function from three matrices
        skill: 2
        kind: chain
        variants:
          - {a: 1, b: 2, c: 3, d: 4, h: 2}
          - {a: 2, b: 3, c: 2, d: 5, h: 3}
          - {a: 3, b: 5, c: 2, d: 1, h: 4}
        let:
          dt: a * d + b * c
        prompt: |
          What is the transfer function of $\dot x = Ax + Bu$, $y = Cx$ with these matrices?
          $$A = @{mat([[-a, -b], [c, -d]])} \quad B = @{mat([1, 0])}$$
          $$C = @{mat([[1, h]])}$$
        choice:
          show: '$\dfrac{@{poly([1, it[1]], "s")}}{@{poly([1, a + d, it[2]], "s")}}$'
          right: {value: '[d + h * c, dt]'}
          wrong:
            - value: '[a + h * c, dt]'
              why: Inverting a 2 × 2 matrix swaps its diagonal entries, and that swap is missing.
            - value: '[d - h * c, dt]'
              why: The off-diagonal entries of $sI - A$ change sign again in the inverse.
            - value: '[d + h * c, a * d - b * c]'
              why: The off-diagonal product is negative, so subtracting it raises the determinant.
        verify: near((6 + answer[1]) / (36 + 6 * (a + d) + answer[2]), [1, h] * (inv([[6 + a, b], [-c, 6 + d]]) * [1, 0]))
        steps:
          - title: Form the matrix that must be inverted
            text: |
              $$sI - A = \begin{bmatrix} s + @{a} & @{b} \\ -@{c} & s + @{d} \end{bmatrix}$$
              Its determinant is $\Delta = @{poly([1, a + d, dt], "s")}$.
          - title: Find the response of each state
            text: |
              Swap the diagonal and negate the other entries. Multiplying by $B$ then picks out the first column.
              $$(sI - A)^{-1}B = \frac{1}{\Delta}\begin{bmatrix} s + @{d} \\ @{c} \end{bmatrix}$$
          - title: Combine the states into the output
            text: |
              Since $y = x_1 + @{h}x_2$, the numerator is $s + @{d} + @{h} \times @{c}$.
              $$G = \frac{s + @{d + h * c}}{@{poly([1, a + d, dt], "s")}}$$
        takeaway: The system matrix alone sets the poles, while the input and output matrices help to set the zeros.
      - id: output-with-feedthrough
        title: A model with a direct path
        skill: 1
        kind: chain
        variants:
          - {d: 2, n1: 9, n0: 14, a1: 3, a0: 5}
          - {d: 3, n1: 14, n0: 11, a1: 4, a0: 2}
          - {d: 4, n1: 9, n0: 30, a1: 2, a0: 6}
        let:
          c1: n1 - d * a1
          c0: n0 - d * a0
        prompt: |
          The transfer function
          $$G(s) = \frac{@{poly([d, n1, n0], "s")}}{@{poly([1, a1, a0], "s")}}$$
          is written as $\dot x = Ax + Bu$, $y = Cx + Du$ with
          $$A = @{mat([[0, 1], [-a0, -a1]])} \quad B = @{mat([0, 1])}$$
          What is $C$?
        choice:
          show: '$@{mat([it])}$'
          right: {value: '[c0, c1]'}
          wrong:
            - value: '[n0, n1]'
              why: The numerator can be copied only when its degree is lower. Taking out $D$ changes the other coefficients.
            - value: '[c1, c0]'
              why: The order is reversed. The second state is the derivative, so it takes the coefficient of $s$.
            - value: '[n0 - a0, n1 - a1]'
              why: That subtracts the denominator once, but it goes into the numerator @{d} times.
        verify: near(answer * (inv([[2, -1], [a0, 2 + a1]]) * [0, 1]) + d, (4 * d + 2 * n1 + n0) / (4 + 2 * a1 + a0))
        steps:
          - title: Split off the part that passes straight through
            text: |
              The degrees are equal, so $D = @{d}$. Subtracting @{d} times the denominator from the numerator leaves
              $$G = @{d} + \frac{@{poly([c1, c0], "s")}}{@{poly([1, a1, a0], "s")}}$$
          - title: See what each state represents
            text: |
              In this companion form, $X_1$ is $U$ divided by the denominator, and $X_2 = sX_1$.
          - title: Build the remainder from the states
            text: |
              The constant goes with $x_1$, and the coefficient of $s$ goes with $x_2$.
              $$y = @{lincomb([c0, c1, d], ["x_1", "x_2", "u"])}$$
        takeaway: When the numerator and denominator have equal degree, divide out the direct term before reading the output matrix.
  - id: state-feedback
    title: Controllability and State Feedback
    cards:
      - title: Can the input reach every state?
        text: |
          A system is **controllable** if the input can steer its state anywhere. With $n$ states, the **controllability matrix** has the columns $B, AB, \ldots, A^{n-1}B$, and it must have rank $n$. For one input, that means a nonzero determinant.

          With two states, the test fails when $AB$ is parallel to $B$. The input pushes along one line, and the dynamics never turn the state off it.

          If $A$ is diagonal with different entries, a mode is uncontrollable exactly when its entry in $B$ is zero.
      - title: Placing the poles
        text: |
          **State feedback** $u = -Kx$ changes the system matrix to $A - BK$. If the system is controllable, $K$ can put the poles anywhere, with complex ones in pairs. An uncontrollable mode keeps its pole, whatever $K$ is.

          Match $\det(sI - A + BK)$ to the polynomial that you want. For $\dot x_1 = x_2$ and $\dot x_2 = u$, it is
          $$s^2 + k_2s + k_1$$
          Poles at $-1$ and $-4$ need $s^2 + 5s + 4$, so $k_1 = 4$ and $k_2 = 5$.
    problems:
      - id: badly-placed-actuator
        title: An actuator that cannot do the job
        skill: 3
        variants:
          - {p: 2, q: 3}
          - {p: 3, q: 5}
          - {p: 4, q: 2}
        prompt: |
          For which input matrix $B$ is the system $\dot x = Ax + Bu$ **not** controllable?
          $$A = @{mat([[0, 1], [-p * q, -p - q]])}$$
        choice:
          show: '$@{mat([it])}^T$'
          right: {value: '[1, -p]'}
          wrong:
            - value: '[0, 1]'
              why: The input does not drive $x_1$ directly, but it reaches it through $x_2$.
            - value: '[1, 0]'
              why: A zero in $B$ is not enough when $A$ couples the states. Here $x_1$ drives $x_2$.
            - value: '[1, p]'
              why: Then $AB$ has entries of opposite signs, so it is not parallel to $B$.
        verify: 'abs([p, 1] * answer) < 1e-9 or abs([q, 1] * answer) < 1e-9'
        steps:
          - title: Say how the rank test can fail
            text: |
              With two states, the columns $B$ and $AB$ have rank 1 only if $AB$ is a multiple of $B$.
          - title: Multiply each candidate by the system matrix
            text: |
              | $B$ | $AB$ |
              |---|---|
              | $(0, 1)$ | $(1, @{-p - q})$ |
              | $(1, 0)$ | $(0, @{-p * q})$ |
              | $(1, @{p})$ | $(@{p}, @{-2 * p * q - p^2})$ |
              | $(1, @{-p})$ | $(@{-p}, @{p^2})$ |
          - title: Look for a parallel pair
            text: |
              For $B = (1, @{-p})$, the product is $@{-p}$ times $B$. This input excites only the mode at $@{-p}$ and never the one at $@{-q}$.
        takeaway: An input that lies along an eigenvector can excite only that one mode.
      - id: companion-gains
        title: Feedback gains for an unstable plant
        skill: 4
        variants:
          - {a0: 4, a1: 1, sg: 3, wd: 2}
          - {a0: 9, a1: 2, sg: 4, wd: 3}
          - {a0: 6, a1: 3, sg: 5, wd: 2}
        let:
          c: sg^2 + wd^2
        prompt: |
          A balancing robot has $\dot x = Ax + Bu$ with
          $$A = @{mat([[0, 1], [a0, -a1]])} \quad B = @{mat([0, 1])}$$
          Which $K$ in $u = -Kx$ puts the poles at $-@{sg} \pm j@{wd}$?
        choice:
          show: '$@{mat([it])}$'
          right: {value: '[c + a0, 2 * sg - a1]'}
          wrong:
            - value: '[c, 2 * sg]'
              why: Those are the wanted coefficients. The gains supply only the difference from the plant's own.
            - value: '[c - a0, 2 * sg + a1]'
              why: The entries in the last row of $A$ appear in the polynomial with their signs reversed.
            - value: '[2 * sg - a1, c + a0]'
              why: The gains are swapped. The gain on $x_1$ sets the constant term.
        verify: 'u = -sg + wd * i; abs(det([[u, -1], [answer[1] - a0, u + a1 + answer[2]]])) < 1e-9'
        steps:
          - title: Write the closed loop's polynomial
            text: |
              Feedback changes only the last row, to $@{a0} - k_1$ and $-@{a1} - k_2$. Negating these gives the coefficients.
              $$s^2 + (@{a1} + k_2)s + (k_1 - @{a0})$$
          - title: Expand the wanted polynomial
            text: |
              The two poles multiply out as $(s + @{sg})^2 + @{wd^2}$.
              $$@{poly([1, 2 * sg, c], "s")}$$
          - title: Equate like terms
            text: |
              The gain on $x_1$ has to overcome the toppling term as well.
              $$k_1 = @{c} + @{a0} = @{c + a0}$$
              $$k_2 = @{2 * sg} - @{a1} = @{2 * sg - a1}$$
        takeaway: In companion form, each gain is a wanted coefficient minus the plant's coefficient.
      - id: coupling-that-loses-control
        title: The coupling at which control is lost
        skill: 3
        variants:
          - {a: 1, b: 2, d: 4, g: 2}
          - {a: 5, b: 1, d: 4, g: 3}
          - {a: 3, b: 2, d: 1, g: 2}
        let:
          top: b * g - a
        prompt: |
          For what value of $c$ is $\dot x = Ax + Bu$ uncontrollable?
          $$A = \begin{bmatrix} -@{a} & @{b} \\ c & -@{d} \end{bmatrix} \quad B = @{mat([1, g])}$$
        number:
          answer: g * top + d * g
          slips:
            - value: a * d / b
              why: That makes $A$ singular, which gives a pole at the origin. Controllability depends on $B$ too.
            - value: '0'
              why: That stops $x_1$ from driving $x_2$, but the input still reaches both modes.
        verify: 'r = polynomialRoot(a * d - b * answer, a + d, 1); min(abs(r[1] + d + b * g), abs(r[2] + d + b * g)) < 1e-6'
        steps:
          - title: Find the second column of the controllability matrix
            text: |
              Multiply each row of $A$ by $B$.
              $$AB = \begin{bmatrix} @{top} \\ c - @{d * g} \end{bmatrix}$$
          - title: Take the determinant of the two columns
            text: |
              The rank is below 2 exactly when this vanishes.
              $$\begin{vmatrix} 1 & @{top} \\ @{g} & c - @{d * g} \end{vmatrix} = c - @{g * top + d * g}$$
          - title: Solve and check the columns
            text: |
              At $c = @{g * top + d * g}$, the product $AB$ is $(@{top}, @{g * top})$. That lies along $B$, so the input cannot move the state off that line.
        takeaway: A system can be uncontrollable even though the input enters every state equation.
      - id: reachable-pole-sets
        title: What feedback can still achieve
        skill: 3
        kind: chain
        variants:
          - {a: 1, b: 3}
          - {a: 2, b: 3}
          - {a: 1, b: 5}
        let:
          f: a + b
          m: b - a
        prompt: |
          State feedback $u = -Kx$ is applied to $\dot x = Ax + Bu$, where
          $$A = @{mat([[-a, b], [b, -a]])} \quad B = @{mat([1, 1])}$$
          Which pair of closed-loop poles can be achieved?
        choice:
          show: '$@{it[1]}$ and $@{it[2]}$'
          right: {value: '[-f, -9]'}
          wrong:
            - value: '[-a, -9]'
              why: That treats the diagonal entry as the fixed pole. The eigenvalues are $@{m}$ and $@{-f}$.
            - value: '[m, -9]'
              why: That keeps the unstable pole and moves the stable one. It is the stable one that the input cannot reach.
            - value: '[-8, -9]'
              why: Both poles can be chosen freely only in a controllable system, and here $AB$ is parallel to $B$.
        verify: 'k = -2 * a - sum(answer); near(det([[-a - k, b], [b - k, -a]]), prod(answer))'
        steps:
          - title: Test for controllability
            text: |
              Both entries of $AB$ are @{m}, so it is parallel to $B$. The rank is 1, and one pole cannot be moved.
          - title: Find the combination that the input misses
            text: |
              The input enters both equations equally, so it cancels from their difference. With $w = x_1 - x_2$,
              $$\dot w = -@{f}w$$
              Every closed loop therefore has a pole at $-@{f}$.
          - title: See what can be done with the other mode
            text: |
              The sum $v = x_1 + x_2$ obeys $\dot v = @{coef(m, "v")} + 2u$. Choosing $u = -@{(m + 9) / 2}v$ moves its pole to $-9$.
        takeaway: Feedback can stabilize an uncontrollable system if the modes that it cannot move are already stable.
      - id: gains-without-companion-form
        title: Pole placement for two stages in series
        skill: 4
        kind: chain
        variants:
          - {a: 1, c: 2, d: 3, p: 5, q: 6}
          - {a: 3, c: 4, d: 2, p: 6, q: 7}
          - {a: 4, c: 5, d: 1, p: 5, q: 6}
        let:
          k1: p + q - a - d
          k2: (p * q - (a + k1) * d) / c
        prompt: |
          A heater and the part that it warms obey
          $$\begin{aligned} \dot x_1 &= @{coef(-a, "x_1")} + u \\ \dot x_2 &= @{c}x_1 @{term(-d, "x_2")} \end{aligned}$$
          The law $u = -k_1x_1 - k_2x_2$ is to put the poles at $-@{p}$ and $-@{q}$. What is $k_2$?
        number:
          answer: k2
          slips:
            - value: (p * q - a * d) / c
              why: That assumes that $k_1$ leaves the constant term alone, but here it appears in both coefficients.
            - value: k2 * c
              why: That is $@{c}k_2$. The feedback from $x_2$ passes through the coupling of @{c}.
        verify: 'k = root(f(g) = det([[a + g - p, answer], [-c, d - p]]), -200, 200); abs(det([[a + k - q, answer], [-c, d - q]])) < 1e-5'
        steps:
          - title: Find the closed loop's characteristic polynomial
            text: |
              The gains enter only the equation for $x_1$, so $\det(sI - A + BK)$ is
              $$(s + @{a} + k_1)(s + @{d}) + @{c}k_2$$
              It must equal $@{poly([1, p + q, p * q], "s")}$.
          - title: Match the coefficient that holds only one gain
            text: |
              The coefficient of $s$ is $@{a + d} + k_1$.
              $$k_1 = @{p + q} - @{a + d} = @{k1}$$
          - title: Match the constant term
            text: |
              The first bracket is now $s + @{a + k1}$, so the constant is $@{(a + k1) * d} + @{c}k_2$.
              $$k_2 = \frac{@{p * q} - @{(a + k1) * d}}{@{c}} = @{k2}$$
        takeaway: Outside companion form, one gain can affect several coefficients, so expand the determinant in full.
  - id: observers
    title: Observability and Observers
    cards:
      - title: Can the output reveal every state?
        text: |
          A system is **observable** if its state can be worked out from a record of its input and output. The **observability matrix** has the rows $C, CA, \ldots, CA^{n-1}$, and it must have rank $n$.

          If $A$ is diagonal with different entries, a mode is unobservable exactly when its entry in $C$ is zero.

          A mode that is unobservable or uncontrollable is missing from the transfer function, where a zero cancels its pole. It is still there inside the system.
      - title: Estimating the state
        text: |
          An **observer** runs a copy of the model, and corrects it with the output error.
          $$\dot{\hat x} = A\hat x + Bu + L(y - C\hat x)$$
          The estimation error then has the system matrix $A - LC$. If the system is observable, the column $L$ can place its poles anywhere.

          For $\dot x_1 = x_2$, $\dot x_2 = u$ and $y = x_1$, the error polynomial is $s^2 + l_1s + l_2$. A double pole at $-10$ needs $l_1 = 20$ and $l_2 = 100$.
      - title: Two designs that do not interfere
        text: |
          When the feedback uses the estimate, $u = -K\hat x$, the complete system has the poles of $A - BK$ together with those of $A - LC$. This **separation principle** lets you design the two gains independently.

          The observer's poles are usually made two to six times as fast as the controller's, so that the estimate settles before it matters. Controller poles at $-1 \pm j1$ might go with observer poles at $-4 \pm j4$. Faster observers pass more sensor noise.
    problems:
      - id: classify-four-modes
        title: Four modes of a diagonal system
        skill: 5
        prompt: |
          A system has the output $y = 2x_1 + x_3$ and the state equations
          $$\begin{aligned} \dot x_1 &= -x_1 \\ \dot x_2 &= -2x_2 + u \\ \dot x_3 &= -3x_3 + 5u \\ \dot x_4 &= -4x_4 \end{aligned}$$
          Match each mode to its description.
        match:
          - left: The mode at $-1$
            right: Observable only
            why: It appears in the output, but nothing drives it.
          - left: The mode at $-2$
            right: Controllable only
            why: The input drives it, but it never reaches the output.
          - left: The mode at $-3$
            right: Controllable and observable
            why: It links the input to the output.
          - left: The mode at $-4$
            right: Neither of the two
            why: It has no connection to the input or the output.
        steps:
          - title: Check whether the states affect each other
            text: |
              Each equation holds only its own state, and the four poles differ. So each mode can be judged by its direct connections.
          - title: Follow the input and the output
            text: |
              The input enters the equations for $x_2$ and $x_3$, which are controllable. The output contains $x_1$ and $x_3$, which are observable.
          - title: Compare with the transfer function
            text: |
              Only $x_3$ is on both lists. That is why this four-state system has the first-order transfer function $5/(s + 3)$.
        takeaway: A transfer function shows only the modes that are both controllable and observable.
      - id: one-sensor-for-a-servo
        title: One sensor for three states
        skill: 5
        kind: chain
        variants:
          - {key: ang}
        prompt: |
          A servo's angle $\theta$, speed $\omega$ and current $I$ obey
          $$\begin{aligned} \dot\theta &= \omega \\ \dot\omega &= -\omega + 4I \\ \dot I &= -2\omega - 10I + u \end{aligned}$$
          The input $u$ is known. Which single measurement makes the whole state observable?
        choice:
          pick: key
          options:
            - id: ang
              text: The shaft angle
              value: '[1, 0, 0]'
              why: Its derivatives reveal the speed and then the current.
            - id: spd
              text: The shaft speed
              value: '[0, 1, 0]'
              why: Integrating the speed gives only the change in angle. The starting angle stays unknown.
            - id: cur
              text: The motor current
              value: '[0, 0, 1]'
              why: Back emf lets the current reveal the speed, but the angle has no effect on it.
            - id: acc
              text: The shaft acceleration
              value: '[0, -1, 4]'
              why: It combines two of the states, but neither of them depends on the angle.
        verify: 'A = [[0, 1, 0], [0, -1, 4], [0, -2, -10]]; abs(answer * cross(answer * A, answer * A * A)) > 0.001'
        steps:
          - title: Look for a state that influences no other
            text: |
              The angle appears on no right-hand side. Two runs that differ only in their starting angle have the same speed, current and acceleration, so none of those can reveal it.
          - title: Differentiate the remaining measurement
            text: |
              With $y = \theta$, the derivatives are $\dot y = \omega$ and $\ddot y = -\omega + 4I$. These give the rows $C$, $CA$ and $CA^2$.
          - title: Check the rank
            text: |
              The matrix is triangular, and its determinant is not zero.
              $$\begin{vmatrix} 1 & 0 & 0 \\ 0 & 1 & 0 \\ 0 & -1 & 4 \end{vmatrix} = 4$$
        takeaway: Speed can be estimated from position, but position cannot be recovered from speed.
      - id: observer-gain-pair
        title: Gains for a position observer
        skill: 6
        variants:
          - {a0: 5, a1: 2, p: 8, q: 10}
          - {a0: 4, a1: 3, p: 6, q: 9}
          - {a0: 10, a1: 4, p: 10, q: 12}
        let:
          l1: p + q - a1
          l2: p * q - a0 - a1 * l1
        prompt: |
          An observer adds the correction $L(y - C\hat x)$ to a model with
          $$A = @{mat([[0, 1], [-a0, -a1]])} \quad C = @{mat([[1, 0]])}$$
          Which $L$ puts the poles of the estimation error at $-@{p}$ and $-@{q}$?
        choice:
          show: '$@{mat([it])}^T$'
          right: {value: '[l1, l2]'}
          wrong:
            - value: '[l1, p * q - a0]'
              why: That misses the term $@{a1}l_1$ in the constant coefficient.
            - value: '[p * q - a0, l1]'
              why: Those are state-feedback gains, which change the last row of $A$. This observer changes its first column.
            - value: '[p + q, p * q]'
              why: That copies the wanted coefficients, as if the plant were a pure double integrator.
        verify: 'm(u) = abs(det([[u + answer[1], -1], [a0 + answer[2], u + a1]])); m(-p) + m(-q) < 1e-8'
        steps:
          - title: Form the error's system matrix
            text: |
              Only $x_1$ is measured, so the gains fill the first column of $LC$.
              $$A - LC = \begin{bmatrix} -l_1 & 1 \\ -@{a0} - l_2 & -@{a1} \end{bmatrix}$$
          - title: Match the sum of the poles
            text: |
              The trace, $-l_1 - @{a1}$, must be $-@{p + q}$.
              $$l_1 = @{p + q} - @{a1} = @{l1}$$
          - title: Match their product
            text: |
              The determinant, $@{a1}l_1 + @{a0} + l_2$, must be @{p * q}.
              $$l_2 = @{p * q} - @{a1 * l1} - @{a0} = @{l2}$$
        takeaway: For two states, match the trace to the sum of the poles and the determinant to their product.
      - id: blend-that-hides-a-mode
        title: A sensor blend that hides a mode
        skill: 5
        kind: chain
        variants:
          - {p: 2, q: 5}
          - {p: 4, q: 10}
          - {p: 5, q: 8}
        prompt: |
          A sensor reads a blend of position and velocity, $y = x_1 + cx_2$, from the system
          $$\begin{aligned} \dot x_1 &= x_2 \\ \dot x_2 &= -@{p * q}x_1 - @{p + q}x_2 + u \end{aligned}$$
          For what $c$ is the **slower** mode unobservable?
        number:
          answer: 1 / p
          slips:
            - value: 1 / q
              why: That also makes the system unobservable, but it hides the faster mode.
            - value: -1 / p
              why: In a decaying mode, velocity and position already have opposite signs, so a positive weight cancels them.
        verify: abs(exp(-p * 0.3) + answer * slope(f(t) = exp(-p * t), 0.3)) < 1e-6
        steps:
          - title: Find the two modes
            text: |
              The characteristic polynomial $@{poly([1, p + q, p * q], "s")}$ has the roots $-@{p}$ and $-@{q}$. The slower mode is $e^{-@{p}t}$.
          - title: See what the sensor reads in that mode
            text: |
              The velocity is the derivative of the position, so $x_2 = -@{p}x_1$ and $y = (1 - @{p}c)x_1$. This is always zero when
              $$c = \frac{1}{@{p}} = @{1 / p}$$
          - title: Check with the transfer function
            text: |
              It is $(1 + cs)/[(s + @{p})(s + @{q})]$. This $c$ puts its zero at $-@{p}$, where it cancels the slower pole.
        takeaway: A mode is unobservable when its motion gives a sensor reading of exactly zero.
      - id: observer-for-a-controller
        title: An observer to suit a given controller
        skill: 6
        kind: chain
        variants:
          - {g: 4, k1: 12, k2: 4, n: 3}
          - {g: 9, k1: 22, k2: 6, n: 4}
          - {g: 16, k1: 36, k2: 8, n: 5}
        let:
          c: k1 - g
          sg: k2 / 2
          wd: sqrt(c - sg^2)
        prompt: |
          An inverted pendulum obeys $\dot x_1 = x_2$ and $\dot x_2 = @{g}x_1 + u$, and only $y = x_1$ is measured. Its controller is $u = -@{k1}\hat x_1 - @{k2}\hat x_2$.

          The observer adds $l_1(y - \hat x_1)$ and $l_2(y - \hat x_1)$ to its two equations. Its error poles are to be @{n} times the state-feedback poles. What is $l_2$?
        number:
          answer: n^2 * c + g
          slips:
            - value: n * c + g
              why: Scaling both poles by @{n} scales their product by @{n^2}.
            - value: n^2 * c
              why: That is the wanted constant term. The gain must also overcome the plant's own @{g}.
            - value: n^2 * k1
              why: That scales the feedback gain itself. Only the closed loop's coefficient scales with the poles.
        verify: 'u = n * polynomialRoot(k1 - g, k2, 1)[1]; abs(det([[u - 2 * re(u), -1], [answer - g, u]])) < 1e-6'
        steps:
          - title: Find the state-feedback poles
            text: |
              By the separation principle, treat the estimates as exact. Then $\dot x_2 = -@{c}x_1 - @{k2}x_2$, and $@{poly([1, k2, c], "s")}$ has the roots $-@{sg} \pm j@{wd}$.
          - title: Write the polynomial wanted for the error
            text: |
              Its roots are to be $-@{n * sg} \pm j@{n * wd}$.
              $$@{poly([1, n * k2, n^2 * c], "s")}$$
          - title: Match it with the error dynamics
            text: |
              The input is known to the observer and cancels, so the error depends on the open-loop matrix. $A - LC$ has the polynomial $s^2 + l_1s + (l_2 - @{g})$.
              $$l_2 = @{n^2 * c} + @{g} = @{n^2 * c + g}$$
        takeaway: The controller suggests how fast an observer should be, but its gains do not enter the error dynamics.
