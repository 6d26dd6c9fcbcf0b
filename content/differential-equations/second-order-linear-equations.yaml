skills:
  - Find and use the Wronskian of two solutions
  - Solve an equation with two real characteristic roots
  - Solve an equation with a repeated characteristic root
  - Solve an equation with complex characteristic roots
  - Find a particular solution by undetermined coefficients
  - Find a particular solution by variation of parameters
lessons:
  - id: real-roots
    title: Real Roots and Independence
    cards:
      - title: Try an exponential
        text: |
          Putting $y = e^{rt}$ into $ay'' + by' + cy = 0$ leaves the **characteristic equation**
          $$ar^2 + br + c = 0$$
          Two different real roots give the general solution $Ae^{r_1t} + Be^{r_2t}$. The initial value and initial slope fix the two constants.

          For $y'' - y = 0$, the roots are $\pm 1$. If $y(0) = 4$ and $y'(0) = 2$, then $A + B = 4$ and $A - B = 2$. So $y = 3e^t + e^{-t}$.
      - title: The Wronskian tests a pair
        text: |
          Two solutions can be combined to meet every initial condition exactly when their **Wronskian** is not zero. They are then **independent**.
          $$W = y_1y_2' - y_1'y_2$$
          For $e^t$ and $e^{-t}$, it is $-2$.

          If both solve $y'' + p(t)y' + q(t)y = 0$, then differentiating $W$ and using the equation gives **Abel's identity**, $W' = -pW$. So where $p$ and $q$ are continuous, $W$ is either always zero or never zero.
    problems:
      - id: two-real-roots
        title: Fitting two exponentials
        skill: 2
        variants:
          - {p: 2, q: -3, A: 4, B: 1}
          - {p: 4, q: -2, A: 2, B: 3}
          - {p: 3, q: -5, A: 3, B: -1}
        let:
          s: A + B
          v: p * A + q * B
        prompt: |
          Which function solves this equation with $y(0) = @{s}$ and $y'(0) = @{v}$?
          $$y'' @{term(-p - q, "y'")} @{term(p * q, "y")} = 0$$
        choice:
          show: '$@{coef(it[1])}e^{@{it[2]}t} @{it[3] < 0 ? "-" : "+"} @{coef(abs(it[3]))}e^{@{it[4]}t}$'
          right: {value: '[A, p, B, q]'}
          wrong:
            - value: '[B, p, A, q]'
              why: That attaches each constant to the other exponential, which gives the wrong starting slope.
            - value: '[A, -p, B, -q]'
              why: That reads the roots from the factors without changing their signs.
            - value: '[s, p, v, q]'
              why: That uses the initial value and slope as the constants. Each exponential contributes to both.
        verify: 'near(answer[1]*exp(answer[2]/2) + answer[3]*exp(answer[4]/2), ode(f(t, y) = [y[2], (p + q)*y[2] - p*q*y[1]], 0, [A + B, p*A + q*B], 0.5)[1], 1e-5)'
        steps:
          - title: Find which exponentials solve the equation
            text: |
              The characteristic equation factors as $@{factor(p, "r")}@{factor(q, "r")} = 0$.
              $$y = Ae^{@{p}t} + Be^{@{q}t}$$
          - title: Write both initial conditions
            text: |
              Differentiating multiplies each term by its own root.
              $$A + B = @{s}, \quad @{p}A - @{-q}B = @{v}$$
          - title: Solve for the constants
            text: |
              Adding @{-q} times the value equation to the slope equation removes $B$. That leaves $@{p - q}A = @{(p - q) * A}$, so $A = @{A}$ and $B = @{B}$.
        takeaway: The equation chooses the exponents, and the initial conditions choose the coefficients.
      - id: dependent-pair
        title: When two solutions are not enough
        skill: 1
        variants:
          - {a: 2, b: 3, c: 6}
          - {a: 4, b: 5, c: 2}
          - {a: 3, b: 2, c: 9}
        prompt: |
          The functions $y_1$ and $y_2$ are independent solutions of $y'' + py' + qy = 0$. For what constant $k$ do $u$ and $v$ **fail** to be independent?
          $$\begin{aligned} u &= @{a}y_1 - @{b}y_2 \\ v &= @{c}y_1 + ky_2 \end{aligned}$$
        number:
          answer: -b * c / a
          slips:
            - value: b * c / a
              why: That loses a sign. Swapping the two functions in a Wronskian negates it.
            - value: -a * b / c
              why: That scales $-@{b}$ by $@{a}/@{c}$, but $v$ has to be $@{c}/@{a}$ times $u$.
        verify: 'u(t) = a*cos(t) - b*sin(t); v(t) = c*cos(t) + answer*sin(t); abs(u(1)*slope(v, 1) - slope(u, 1)*v(1)) < 1e-5'
        steps:
          - title: Expand the Wronskian of the new pair
            text: |
              In $uv' - u'v$, the products $y_1y_1'$ and $y_2y_2'$ cancel. The mixed products leave
              $$(@{a}k + @{b * c})(y_1y_2' - y_1'y_2)$$
          - title: Find which factor can vanish
            text: |
              The Wronskian of $y_1$ and $y_2$ is not zero, since they are independent. So $@{a}k + @{b * c} = 0$, and $k = @{-b * c / a}$.
          - title: Confirm the dependence
            text: |
              With this constant, $v = @{c / a}u$. Every combination of the two is then just a multiple of $u$.
        takeaway: Recombining two solutions multiplies their Wronskian by the determinant of the coefficients.
      - id: slope-for-decay
        title: The starting slope that leads to decay
        skill: 2
        kind: chain
        variants:
          - {p: 3, q: 2, s: 5}
          - {p: 2, q: 4, s: 3}
          - {p: 5, q: 3, s: -2}
        prompt: |
          A solution of this equation has $y(0) = @{s}$ and approaches 0 as $t \to \infty$. Find $y'(0)$.
          $$y'' @{term(q - p, "y'")} - @{p * q}y = 0$$
        number:
          answer: -q * s
          slips:
            - value: -p * s
              why: That reverses the signs of the roots. The decaying exponential is $e^{-@{q}t}$.
            - value: '0'
              why: A level start needs some of the growing exponential, which eventually takes over.
        verify: 'abs(ode(f(t, y) = [y[2], (p - q)*y[2] + p*q*y[1]], 0, [s, answer], 2)[1]) < 0.2'
        steps:
          - title: Write the general solution
            text: |
              The characteristic equation is $(r - @{p})(r + @{q}) = 0$.
              $$y = Ae^{@{p}t} + Be^{-@{q}t}$$
          - title: Use the long-term behavior
            text: |
              Any nonzero $A$, however small, makes the solution unbounded. So $A = 0$, and the initial value gives $B = @{s}$.
          - title: Differentiate what remains
            text: |
              A single exponential has a slope equal to its root times its value.
              $$y'(0) = (-@{q})(@{s}) = @{-q * s}$$
        takeaway: With roots of opposite signs, a solution decays only if it contains none of the growing exponential.
      - id: wronskian-without-solving
        title: A Wronskian without the solutions
        skill: 1
        kind: chain
        variants:
          - {k: 2, a: 3, b: 1, c: 2, d: 6}
          - {k: 3, a: 5, b: 2, c: 3, d: 6}
          - {k: 2, a: 1, b: 4, c: 3, d: 2}
        let:
          W: a * d - b * c
        prompt: |
          Two solutions of $ty'' + @{k}y' + e^ty = 0$ have these values at $t = 1$. Find $y_1y_2' - y_1'y_2$ at $t = 2$.

          | Solution | Value | Slope |
          |---|---|---|
          | $y_1$ | @{a} | @{b} |
          | $y_2$ | @{c} | @{d} |
        number:
          answer: W / 2^k
          slips:
            - value: W * 2^k
              why: That drops the minus sign in $W' = -pW$.
            - value: W * exp(-k)
              why: That takes $p = @{k}$, without first dividing the equation by $t$.
            - value: W
              why: That is its value at $t = 1$. It would stay constant only if there were no term in $y'$.
        verify: 'f(t, y) = [y[2], -(k*y[2] + exp(t)*y[1])/t]; U = ode(f, 1, [a, b], 2); V = ode(f, 1, [c, d], 2); near(answer, U[1]*V[2] - U[2]*V[1], 1e-5)'
        steps:
          - title: Evaluate the expression where the data are given
            text: |
              It is the Wronskian of the two solutions.
              $$W(1) = @{a} \times @{d} - @{b} \times @{c} = @{W}$$
          - title: Find the equation that it obeys
            text: |
              In standard form, the coefficient of $y'$ is $@{k}/t$. Abel's identity ignores the coefficient of $y$.
              $$W' = -\frac{@{k}}{t}\,W$$
          - title: Solve it and move to the new point
            text: |
              Separating variables gives $W = W(1)/t^@{k}$.
              $$W(2) = \frac{@{W}}{2^@{k}} = @{W / 2^k}$$
        takeaway: The Wronskian obeys a first-order equation that can be solved even when the original equation cannot.
      - id: peak-of-two-decays
        title: The peak before the decay
        skill: 2
        kind: chain
        variants:
          - {p: 1, q: 3, A: 6}
          - {p: 2, q: 4, A: 5}
          - {p: 2, q: 5, A: 4}
        let:
          T: log(q / p) / (q - p)
          Y: A * (exp(-p * T) - exp(-q * T))
        prompt: |
          Find the greatest value of the solution with $y(0) = 0$ and $y'(0) = @{A * (q - p)}$.
          $$y'' + @{p + q}y' + @{p * q}y = 0$$
        number:
          answer: Y
          decimals: 2
          slips:
            - value: T
              why: That is the time of the peak, not its height.
            - value: Y * (q - p)
              why: That uses the starting slope as the coefficient, without dividing by the difference of the roots.
        verify: 'F(t, y) = [y[2], -(p + q)*y[2] - p*q*y[1]]; g(u) = ode(F, 0, [0, A*(q - p)], u/50)[1]; near(answer, max(map(12:30, g)), 2e-3)'
        steps:
          - title: Solve the initial value problem
            text: |
              The roots are $-@{p}$ and $-@{q}$. Starting at zero makes the coefficients $A$ and $-A$, and the slope gives $@{q - p}A = @{A * (q - p)}$.
              $$y = @{A}(e^{@{coef(-p, "t")}} - e^{-@{q}t})$$
          - title: Find when the slope is zero
            text: |
              Setting $y' = 0$ and multiplying by $e^{@{q}t}$ gives $e^{@{q - p}t} = @{q / p}$.
              $$t = \frac{\ln(@{q / p})}{@{q - p}} \approx @{fix(T, 4)}$$
          - title: Evaluate the solution then
            text: |
              It rises from 0 and decays back, so this single turning point is the maximum.
              $$@{A}(@{fix(exp(-p * T), 4)} - @{fix(exp(-q * T), 4)}) \approx @{fix(Y, 2)}$$
        takeaway: A combination of two real exponentials turns around at most once.
  - id: repeated-and-complex-roots
    title: Repeated and Complex Roots
    cards:
      - title: A repeated root needs a factor of t
        text: |
          If the characteristic equation has only one root $r$, then $e^{rt}$ alone cannot meet two conditions. A second solution is $te^{rt}$, so
          $$y = (A + Bt)e^{rt}$$
          By the product rule, $y(0) = A$ and $y'(0) = rA + B$.

          For $y'' - 2y' + y = 0$, the root 1 is repeated. With $y(0) = 2$ and $y'(0) = 7$, we get $A = 2$ and $B = 5$.
      - title: Complex roots make oscillations
        text: |
          Since $e^{i\beta t} = \cos\beta t + i\sin\beta t$, the roots $\alpha \pm i\beta$ give the real solutions
          $$y = e^{\alpha t}(A\cos\beta t + B\sin\beta t)$$
          The real part sets the growth or decay. The imaginary part sets the oscillation, which repeats every $2\pi/\beta$. At the start, $y(0) = A$ and $y'(0) = \alpha A + \beta B$.

          For $y'' - 2y' + 2y = 0$, completing the square gives $(r - 1)^2 = -1$. So the solutions are combinations of $e^t\cos t$ and $e^t\sin t$.
    problems:
      - id: solution-for-each-equation
        title: Four equations that look alike
        skill: 3
        variants:
          - {a: 2}
          - {a: 3}
        prompt: |
          Match each equation to a function that solves it.
        match:
          - left: $y'' + @{2 * a}y' + @{a^2}y = 0$
            right: $te^{-@{a}t}$
            why: The root $-@{a}$ is repeated, which allows a factor of $t$.
          - left: $y'' + @{2 * a}y' + @{a^2 + 1}y = 0$
            right: $e^{-@{a}t}\sin t$
            why: The roots are $-@{a} \pm i$.
          - left: $y'' + @{2 * a}y' + @{a^2 - 1}y = 0$
            right: $e^{-@{a + 1}t}$
            why: The roots are $-@{a - 1}$ and $-@{a + 1}$.
          - left: $y'' + @{a^2}y = 0$
            right: $\sin @{a}t$
            why: With no term in $y'$, the roots $\pm @{a}i$ have no real part.
        steps:
          - title: Complete the square in each characteristic equation
            text: |
              Three of them start with $r^2 + @{2 * a}r$. With the constant term $c$, they become
              $$(r + @{a})^2 = @{a^2} - c$$
          - title: Sort those by the sign of the right side
            text: |
              For $c = @{a^2 - 1}$ it is 1, giving two real roots. For $c = @{a^2}$ it is 0, giving a repeated root. For $c = @{a^2 + 1}$ it is $-1$, giving a decaying oscillation.
          - title: Treat the equation with no first derivative
            text: |
              There $r^2 = -@{a^2}$, so the solutions oscillate without growing or decaying.
        takeaway: A repeated root is the borderline between two exponentials and an oscillation.
      - id: repeated-root-crossing
        title: When a decaying solution crosses zero
        skill: 3
        variants:
          - {a: 3, s: 2, v: -10}
          - {a: 2, s: 3, v: -8}
          - {a: 4, s: 1, v: -9}
        let:
          B: v + a * s
        prompt: |
          At what time $t$ is the solution with $y(0) = @{s}$ and $y'(0) = @{v}$ equal to zero?
          $$y'' + @{2 * a}y' + @{a^2}y = 0$$
        number:
          answer: -s / B
          slips:
            - value: -s / v
              why: That takes the coefficient of $t$ to be $y'(0)$, but the exponential also contributes to the slope.
            - value: -s / (v - a * s)
              why: That uses the root $@{a}$, where the factor $r + @{a}$ gives $-@{a}$.
        verify: 'abs(ode(f(t, y) = [y[2], -2*a*y[2] - a^2*y[1]], 0, [s, v], answer)[1]) < 1e-6'
        steps:
          - title: Write the general solution
            text: |
              The characteristic equation is $(r + @{a})^2 = 0$, with one repeated root.
              $$y = (A + Bt)e^{-@{a}t}$$
          - title: Fit the value and the slope
            text: |
              The value gives $A = @{s}$. By the product rule, the starting slope is $B - @{a}A$.
              $$B = @{v} + @{a * s} = @{B}$$
          - title: Find which factor can be zero
            text: |
              The exponential never vanishes, so we need $@{s} - @{-B}t = 0$. That gives $t = @{-s / B}$.
        takeaway: With a repeated root, the linear factor alone decides whether and when a solution crosses zero.
      - id: complex-root-fit
        title: Fitting a decaying oscillation
        skill: 4
        variants:
          - {a: 2, b: 3, s: 3, v: 6}
          - {a: 3, b: 2, s: 2, v: 4}
          - {a: 2, b: 4, s: 6, v: 8}
        let:
          B: (v + a * s) / b
        prompt: |
          Find $y(\pi/@{2 * b})$ for the solution with $y(0) = @{s}$ and $y'(0) = @{v}$.
          $$y'' + @{2 * a}y' + @{a^2 + b^2}y = 0$$
        number:
          answer: B * exp(-a * pi / (2 * b))
          decimals: 3
          slips:
            - value: v / b * exp(-a * pi / (2 * b))
              why: That leaves the derivative of the exponential out of the starting slope.
            - value: b * B * exp(-a * pi / (2 * b))
              why: That differentiates $\sin @{b}t$ without the factor @{b}.
        verify: 'near(answer, ode(f(t, y) = [y[2], -2*a*y[2] - (a^2 + b^2)*y[1]], 0, [s, v], pi/(2*b))[1], 1e-5)'
        steps:
          - title: Find the characteristic roots
            text: |
              Completing the square gives $(r + @{a})^2 = -@{b^2}$, so $r = -@{a} \pm @{b}i$.
              $$y = e^{-@{a}t}(A\cos @{b}t + B\sin @{b}t)$$
          - title: Fit the two constants
            text: |
              The value gives $A = @{s}$. Both factors contribute to the slope, which starts at $-@{a}A + @{b}B$.
              $$B = \frac{@{v} + @{a * s}}{@{b}} = @{B}$$
          - title: Evaluate a quarter of a cycle later
            text: |
              There $@{b}t = \pi/2$, so the cosine is 0 and the sine is 1.
              $$y = @{B}e^{-@{a}\pi/@{2 * b}} \approx @{fix(B * exp(-a * pi / (2 * b)), 3)}$$
        takeaway: The starting slope of a damped oscillation comes from both the envelope and the sine.
      - id: equation-from-peaks
        title: An equation recovered from two peaks
        skill: 4
        kind: chain
        variants:
          - {P: 8, Q: 2, T: 2}
          - {P: 10, Q: 1, T: 3}
          - {P: 15, Q: 3, T: 4}
        let:
          a: log(P / Q) / T
          w: 2 * pi / T
        prompt: |
          A solution of $y'' + by' + cy = 0$, with $b$ and $c$ constant, has a local maximum of @{P} at $t = 0$. Its next local maximum is @{Q}, at $t = @{T}$. Find $c$.
        number:
          answer: a^2 + w^2
          decimals: 2
          slips:
            - value: w^2
              why: That is the square of the imaginary part alone. The product of the roots includes the real part too.
            - value: a^2 + w^2 / 4
              why: That treats the time between maxima as half a cycle. It is a whole one.
        verify: 'E = ode(f(t, y) = [y[2], -2*log(P/Q)/T*y[2] - answer*y[1]], 0, [P, 0], T); near(E[1], Q, 1e-4) and abs(E[2]) < 1e-3'
        steps:
          - title: Get the imaginary part of the roots from the timing
            text: |
              Repeated peaks need complex roots $\alpha \pm i\beta$, and they come one cycle apart.
              $$\beta = \frac{2\pi}{@{T}} \approx @{fix(w, 4)}$$
          - title: Get the real part from the heights
            text: |
              After a whole cycle, only the factor $e^{\alpha t}$ has changed.
              $$\alpha = \frac{\ln(@{Q}/@{P})}{@{T}} \approx @{fix(-a, 4)}$$
          - title: Rebuild the characteristic equation
            text: |
              Its constant term is the product of the roots, $\alpha^2 + \beta^2$.
              $$@{fix(a, 4)}^2 + @{fix(w, 4)}^2 \approx @{fix(a^2 + w^2, 2)}$$
        takeaway: The spacing of the peaks gives the imaginary part of the roots, and their ratio gives the real part.
      - id: repeated-root-two-points
        title: A solution known at two times
        skill: 3
        kind: chain
        variants:
          - {n: 2, P: 3, Q: 4}
          - {n: 3, P: 2, Q: 5}
          - {n: 4, P: 5, Q: 6}
        let:
          Y: 2 * Q * exp(-1) - P * exp(-2)
        prompt: |
          A solution of this equation has $y(0) = @{P}$ and $y(@{n}) = @{Q}$. Find $y(@{2 * n})$.
          $$@{n^2}y'' + @{2 * n}y' + y = 0$$
        number:
          answer: Y
          decimals: 3
          slips:
            - value: Q * exp(-1)
              why: That applies only the exponential decay. The linear factor keeps changing too.
            - value: 2 * Q - P
              why: That extends $y$ itself in a straight line. It is $ye^{t/@{n}}$ that is linear.
        verify: 'f(t, y) = [y[2], -(2*n*y[2] + y[1])/n^2]; v = (Q - ode(f, 0, [P, 0], n)[1])/ode(f, 0, [0, 1], n)[1]; near(answer, ode(f, 0, [P, v], 2*n)[1], 1e-5)'
        steps:
          - title: Find the form of every solution
            text: |
              The characteristic equation is $(@{n}r + 1)^2 = 0$.
              $$y = (A + Bt)e^{-t/@{n}}$$
          - title: Strip off the exponential
            text: |
              The linear factor equals $ye^{t/@{n}}$. It is @{P} at $t = 0$, and $@{Q}e$ at $t = @{n}$.
          - title: Extend the line and restore the exponential
            text: |
              An equal interval adds the same amount again, so the linear factor reaches $@{2 * Q}e - @{P}$.
              $$y = (@{2 * Q}e - @{P})e^{-2} \approx @{fix(Y, 3)}$$
        takeaway: Dividing a repeated-root solution by its exponential leaves a straight line.
  - id: forced-equations
    title: Equations With a Forcing Term
    cards:
      - title: Guess the form, then fit it
        text: |
          With a forcing term on the right, the general solution is one **particular** solution $y_p$ plus the general unforced solution. Fit initial conditions only after adding the two.

          For constant coefficients, guess a $y_p$ shaped like the forcing. Include every lower power of a polynomial, and both the sine and the cosine. If a term of the guess solves the unforced equation, multiply the guess by $t$ until none does.

          For $y'' - y = 6e^t$, the guess $Ae^t$ gives zero. Trying $Ate^t$ gives $2Ae^t$, so $y_p = 3te^t$.
      - title: Let the constants vary
        text: |
          **Variation of parameters** handles any continuous forcing. Write the equation as $y'' + py' + qy = g$, and take two unforced solutions with Wronskian $W = y_1y_2' - y_1'y_2$. Then $y_p = u_1y_1 + u_2y_2$, where
          $$u_1' = -\frac{y_2\,g}{W}, \quad u_2' = \frac{y_1\,g}{W}$$
          Integrating both from $t_0$ gives the solution whose value and slope are zero at $t_0$.

          For $y'' + y = \csc t$, use $\cos t$ and $\sin t$, with $W = 1$. Then $u_1' = -1$ and $u_2' = \cot t$, so
          $$y_p = -t\cos t + \sin t\,\ln|\sin t|$$
    problems:
      - id: form-of-the-guess
        title: The right form for four forcings
        skill: 5
        variants:
          - {a: 2}
          - {a: 3}
        prompt: |
          Match each forcing $g$ to the form of a particular solution of $y'' - @{a}y' = g(t)$.
        match:
          - left: $g = 5t$
            right: $At^2 + Bt$
            why: A constant solves the unforced equation, so $At + B$ is multiplied by $t$.
          - left: $g = 5e^{@{a}t}$
            right: $Ate^{@{a}t}$
            why: The exponent @{a} is a characteristic root, so the plain exponential gives zero.
          - left: $g = 5te^{-@{a}t}$
            right: $(At + B)e^{-@{a}t}$
            why: The exponent $-@{a}$ is not a root, but the lower power is still needed.
          - left: $g = 5\sin @{a}t$
            right: $A\cos @{a}t + B\sin @{a}t$
            why: The first derivative turns a sine into a cosine, so both are needed.
        steps:
          - title: Solve the unforced equation
            text: |
              From $r(r - @{a}) = 0$, its solutions are combinations of $1$ and $e^{@{a}t}$.
          - title: Write a complete guess for each forcing
            text: |
              Each guess must hold everything that differentiating produces. So $t$ calls for $At + B$, with or without an exponential, and a sine calls for a cosine too.
          - title: Repair the guesses that overlap
            text: |
              The guess $At + B$ contains a constant, and $Ae^{@{a}t}$ is itself an unforced solution. Each of these two gains a factor of $t$.
        takeaway: A missing $y$ term makes zero a root, so even a polynomial guess needs an extra factor of $t$.
      - id: ramp-from-rest
        title: The response to a ramp
        skill: 5
        kind: chain
        variants:
          - {w: 2, A: 6, s: 1}
          - {w: 3, A: 6, s: 4}
          - {w: 2, A: 10, s: 3}
        prompt: |
          Find $y(\pi/@{2 * w})$, given that $y(0) = @{s}$, $y'(0) = 0$ and
          $$y'' + @{w^2}y = @{A * w^2}t$$
        number:
          answer: A * pi / (2 * w) - A / w
          decimals: 2
          slips:
            - value: A * pi / (2 * w)
              why: That fits the initial conditions before adding the particular solution, whose slope is not zero.
            - value: A * pi / (2 * w) - A
              why: That differentiates $\sin @{w}t$ without its inner factor when fitting the slope.
        verify: 'near(answer, ode(f(t, y) = [y[2], w^2*(A*t - y[1])], 0, [s, 0], pi/(2*w))[1], 1e-5)'
        steps:
          - title: Find one solution of the forced equation
            text: |
              A linear guess has no second derivative, so $@{w^2}y_p = @{A * w^2}t$ and $y_p = @{A}t$.
          - title: Add the unforced solutions
            text: |
              The characteristic roots are $\pm @{w}i$.
              $$y = @{A}t + A\cos @{w}t + B\sin @{w}t$$
          - title: Fit the whole sum to the initial conditions
            text: |
              The value gives $A = @{s}$. The slope gives $@{A} + @{w}B = 0$, so $B = @{-A / w}$.
          - title: Evaluate at the given time
            text: |
              There the cosine is 0 and the sine is 1.
              $$y = \frac{@{A}\pi}{@{2 * w}} - @{A / w} \approx @{fix(A * pi / (2 * w) - A / w, 2)}$$
        takeaway: Initial conditions apply to the complete solution, particular part included.
      - id: forcing-at-a-root
        title: A forcing that matches a root
        skill: 5
        kind: chain
        variants:
          - {p: 3, d: 2, F: 8}
          - {p: 2, d: 3, F: 18}
          - {p: 3, d: 4, F: 48}
        let:
          A: F / (2 * d)
          B: -F / d^2
        prompt: |
          Which function is a solution of this equation?
          $$y'' @{term(d - 2 * p, "y'")} @{term(p * (p - d), "y")} = @{F}te^{@{p}t}$$
        choice:
          show: '$(@{poly(it, "t")})e^{@{p}t}$'
          right: {value: '[A, B, 0]'}
          wrong:
            - value: '[A, 0, B]'
              why: That multiplies only the leading term of the guess by $t$. The constant term then contributes nothing.
            - value: '[A, -B, 0]'
              why: That gives the term in $t$ the wrong sign, so it doubles the leftover constant instead of canceling it.
            - value: '[2*A, 2*B, 0]'
              why: That loses the 2 in the derivative of $t^2$ when matching the terms in $t$, and produces twice the forcing.
        verify: 'Y(t) = dot(answer, [t^2, t, 1])*exp(p*t); near(slope(Y, 0.4, 2) + (d - 2*p)*slope(Y, 0.4) + p*(p - d)*Y(0.4), 0.4*F*exp(0.4*p), 1e-4)'
        steps:
          - title: Compare the forcing with the characteristic roots
            text: |
              The roots are $@{p}$ and $@{p - d}$. The forcing's exponent is one of them, so the whole guess gains a factor of $t$.
              $$y = ue^{@{p}t}, \quad u = At^2 + Bt$$
          - title: Substitute and cancel the exponential
            text: |
              The product rule turns $y'$ into $u' + @{p}u$, and $y''$ into $u'' + @{2 * p}u' + @{p^2}u$. The terms in $u$ itself cancel.
              $$u'' + @{d}u' = @{F}t$$
          - title: Match the powers of t
            text: |
              The left side is $@{2 * d}At + (2A + @{d}B)$. So $A = @{A}$, and the constant vanishes if $B = @{B}$.
        takeaway: When a guess overlaps the unforced solutions, multiply all of it by $t$, not only one term.
      - id: secant-forcing
        title: A forcing that cannot be guessed
        skill: 6
        kind: chain
        variants:
          - {w: 2, K: 3}
          - {w: 3, K: 2}
          - {w: 2, K: 5}
        let:
          U: K * log(0.5)
          V: K * pi / 3
          Y: U / 2 + V * sqrt(3) / 2
        prompt: |
          Find $y(\pi/@{3 * w})$, given that $y(0) = y'(0) = 0$ and
          $$y'' + @{w^2}y = @{K * w^2}\sec(@{w}t)$$
        number:
          answer: Y
          decimals: 2
          slips:
            - value: w * Y
              why: That takes the Wronskian as 1. The chain rule makes it @{w}.
            - value: Y - U
              why: That loses a minus sign in the coefficient of the cosine, which must come out negative.
        verify: 'near(answer, ode(f(t, y) = [y[2], w^2*(K/cos(w*t) - y[1])], 0, [0, 0], pi/(3*w))[1], 1e-5)'
        steps:
          - title: Start from the unforced solutions
            text: |
              The derivatives of a secant never repeat, so vary the parameters. Take $y_1 = \cos @{w}t$ and $y_2 = \sin @{w}t$, whose Wronskian is @{w}.
          - title: Find the rates of the two parameters
            text: |
              The secant cancels the cosine, and turns the sine into a tangent.
              $$u_1' = -@{K * w}\tan @{w}t, \quad u_2' = @{K * w}$$
          - title: Integrate from the starting time
            text: |
              Starting both at zero meets both initial conditions.
              $$u_1 = @{K}\ln(\cos @{w}t), \quad u_2 = @{K * w}t$$
          - title: Assemble the solution at the given time
            text: |
              The angle is $\pi/3$, so $u_1 \approx @{fix(U, 4)}$ and $u_2 \approx @{fix(V, 4)}$. They multiply $\tfrac12$ and $\sqrt{3}/2$.
              $$@{fix(U / 2, 4)} + @{fix(V * sqrt(3) / 2, 4)} \approx @{fix(Y, 2)}$$
        takeaway: When the forcing's derivatives keep producing new functions, use variation of parameters.
      - id: variation-with-powers
        title: Forcing an equation with variable coefficients
        skill: 6
        kind: chain
        variants:
          - {n: 4, F: 60}
          - {n: 5, F: 60}
          - {n: 3, F: 24}
        let:
          A: F / (n - 1)
          B: F / (n - 2)
        prompt: |
          With zero on the right, this equation has the solutions $t$ and $t^2$. Which function solves it as written, for $t > 0$?
          $$t^2y'' - 2ty' + 2y = @{F}t^@{n}$$
        choice:
          show: '$@{it[1]}t^{@{it[2]}}$'
          right: {value: '[B - A, n]'}
          wrong:
            - value: '[F/n - F/(n + 1), n + 2]'
              why: That uses the right side as $g$ without dividing the equation by $t^2$.
            - value: '[A + B, n]'
              why: That drops the minus sign in the formula for $u_1'$.
            - value: '[A - B, n]'
              why: That takes the Wronskian in the opposite order, which negates the result.
        verify: 'Y(t) = answer[1]*t^answer[2]; near(4*slope(Y, 2, 2) - 4*slope(Y, 2) + 2*Y(2), F*2^n, 1e-4)'
        steps:
          - title: Identify the forcing and the Wronskian
            text: |
              The formulas need $y''$ to stand alone, so $g = @{F}t^@{n}/t^2$. For $y_1 = t$ and $y_2 = t^2$,
              $$W = t \cdot 2t - t^2 = t^2$$
          - title: Find the two parameters
            text: |
              Here $u_1' = -g$ and $u_2' = g/t$. Integrating gives
              $$u_1 = -@{A}t^@{n - 1}, \quad u_2 = @{n == 3 ? coef(B, "t") : poly(concat([B], zeros(n - 2)), "t")}$$
          - title: Combine them with the unforced solutions
            text: |
              Both products are the same power of $t$.
              $$u_1t + u_2t^2 = @{B - A}t^@{n}$$
        takeaway: Divide by the leading coefficient before reading off the forcing for variation of parameters.
