skills:
  - Move between a higher-order equation and a first-order system
  - Solve a linear system with real eigenvalues
  - Solve a linear system with complex eigenvalues
  - Classify a phase portrait by trace and determinant
  - Find the equilibria of predators and their prey
  - Judge an equilibrium of a nonlinear system by linearizing
lessons:
  - id: systems-and-eigenvectors
    title: Systems and Eigenvectors
    cards:
      - title: Give each derivative a name
        text: |
          Any higher-order equation becomes a first-order system if you treat the lower derivatives as new unknowns. For $y'' + y' - 6y = 0$, let $v = y'$. Then
          $$y' = v, \quad v' = 6y - v$$
          In matrix form this is $\mathbf{x}' = A\mathbf{x}$, with one row for each equation.

          To go the other way, solve one equation for an unknown and substitute it into the other. The characteristic roots of the single equation are the eigenvalues of $A$.
      - title: Eigenvectors give straight-line motion
        text: |
          If $A\mathbf{v} = \lambda\mathbf{v}$, then $e^{\lambda t}\mathbf{v}$ solves $\mathbf{x}' = A\mathbf{x}$. For a $2 \times 2$ matrix with determinant $D$ and **trace** $T$, the sum of its diagonal,
          $$\lambda^2 - T\lambda + D = 0$$
          Split the starting point into eigenvectors, and let each part grow or decay at its own rate.

          For $x' = y$, $y' = x$, the vector $(1, 1)$ has $\lambda = 1$, and $(1, -1)$ has $\lambda = -1$. From $(3, 1)$, the solution is $2e^t(1, 1) + e^{-t}(1, -1)$. The larger eigenvalue wins in the long run.
        figures:
          - alt: Paths come in along the line y = −x and bend to leave along the line y = x.
            plot: |
              x -4..4 "x" bare
              y -2.4..2.4 "y" bare
              axes equal nogrid
              line 0,0 2.3,2.3 orange midarrow
              line 0,0 -2.3,-2.3 orange midarrow
              line 2.3,-2.3 0,0 green midarrow
              line -2.3,2.3 0,0 green midarrow
              param 1.4*cosh(t), 1.4*sinh(t) on=-1.2..1.2 blue arrow
              param -1.4*cosh(t), -1.4*sinh(t) on=-1.2..1.2 blue arrow
    problems:
      - id: bottom-row
        title: A third-order equation as a system
        skill: 1
        variants:
          - {m: 2, a: 3, b: 4, c: 5}
          - {m: 3, a: 2, b: 1, c: 4}
          - {m: 2, a: 6, b: 5, c: 1}
        prompt: |
          This equation is written as $\mathbf{x}' = A\mathbf{x}$, where the components of $\mathbf{x}$ are $y$, $y'$ and $y''$, in that order. What is the bottom row of $A$?
          $$@{m}y''' + @{m * a}y'' - @{m * b}y' + @{m * c}y = 0$$
        choice:
          show: '$(@{it})$'
          right: {value: '[-c, b, -a]'}
          wrong:
            - value: '[-a, b, -c]'
              why: That follows the order of the equation. The columns go with $y$, $y'$ and $y''$.
            - value: '[c, -b, a]'
              why: That keeps the signs that the terms have on the left side.
            - value: 'm*[-c, b, -a]'
              why: That gives $@{m}y'''$, without dividing by the leading coefficient.
        verify: 'near(m*det(5*identity(3) - [[0, 1, 0], [0, 0, 1], answer]), m*(125 + 25*a - 5*b + c))'
        steps:
          - title: Find what each row must produce
            text: |
              The derivatives of the components are $y'$, $y''$ and $y'''$. The first two are components themselves, so only the bottom row needs the equation.
          - title: Solve for the highest derivative
            text: |
              Move the other terms across, and divide by @{m}.
              $$y''' = @{lincomb([-a, b, -c], ["y''", "y'", "y"])}$$
          - title: List the coefficients in the order of the components
            text: |
              The row starts with the coefficient of $y$, so it is $(@{[-c, b, -a]})$.
        takeaway: The last row of the system is the equation solved for its highest derivative, read from the lowest up.
      - id: eliminate-a-variable
        title: One equation from two
        skill: 1
        variants:
          - {a: 2, b: 3, c: 4, d: 1}
          - {a: 3, b: 2, c: -2, d: 4}
          - {a: 4, b: 2, c: 3, d: -2}
        prompt: |
          In every solution of this system, $x$ obeys one equation $x'' + px' + qx = 0$. Find $q$.
          $$\begin{aligned} x' &= @{a}x + @{b}y \\ y' &= @{lincomb([c, d], ["x", "y"])} \end{aligned}$$
        number:
          answer: a * d - b * c
          slips:
            - value: -b * c
              why: That drops the leftover term in $y$, which also contains $x$ once it is replaced.
            - value: b * c - a * d
              why: That is the coefficient of $x$ while it is still on the right side.
        verify: 'M = [[a, b], [c, d]]; near((M*M)[1, 1] - (M*M)[1, 2]/b*a, -answer)'
        steps:
          - title: Differentiate the equation for x
            text: |
              This gives $x'' = @{a}x' + @{b}y'$, and the other equation supplies $y'$.
              $$x'' = @{a}x' @{term(b * c, "x")} @{term(b * d, "y")}$$
          - title: Remove the other unknown
            text: |
              The equation for $x'$ says that $@{b}y = x' - @{a}x$.
              $$x'' = @{lincomb([a + d, b * c - a * d], ["x'", "x"])}$$
          - title: Bring everything to the left
            text: |
              So $p = @{-a - d}$ and $q = @{a * d - b * c}$. These are minus the trace and the determinant of the system's matrix.
        takeaway: Each component of a two-variable linear system obeys $x'' - Tx' + Dx = 0$.
      - id: combine-two-modes
        title: A solution from two modes
        skill: 2
        kind: chain
        variants:
          - {p: 4, q: -2, A: 2, B: 3}
          - {p: 5, q: 2, A: 3, B: 1}
          - {p: 3, q: -3, A: 1, B: 4}
        let:
          b: (p - q) / 3
          a: q + b
          d: p - b
        prompt: |
          What is $x(t)$, if $x(0) = @{A + B}$ and $y(0) = @{2 * A - B}$?
          $$\begin{aligned} x' &= @{lincomb([a, b], ["x", "y"])} \\ y' &= @{lincomb([2 * b, d], ["x", "y"])} \end{aligned}$$
        choice:
          show: '$@{coef(it[1])}e^{@{p}t} @{it[2] < 0 ? "-" : "+"} @{coef(abs(it[2]))}e^{@{q}t}$'
          right: {value: '[A, B]'}
          wrong:
            - value: '[B, A]'
              why: That pairs each eigenvector with the other eigenvalue.
            - value: '[A + B, 2*A - B]'
              why: That uses the starting coordinates as the constants, without splitting the point into eigenvectors.
            - value: '[2*A, -B]'
              why: That uses the second component of each eigenvector, which gives $y(t)$.
        verify: 'b = (p - q)/3; near(answer[1]*exp(p/2) + answer[2]*exp(q/2), ode(f(t, y) = [(q + b)*y[1] + b*y[2], 2*b*y[1] + (p - b)*y[2]], 0, [A + B, 2*A - B], 0.5)[1], 1e-5)'
        steps:
          - title: Find the eigenvalues
            text: |
              They add up to the trace, $@{p + q}$, and multiply to the determinant, $@{p * q}$. So they are $@{p}$ and $@{q}$.
          - title: Find an eigenvector for each
            text: |
              For a vector $(1, m)$, the top row requires $@{lincomb([a, b], ["", "m"])} = \lambda$. That gives $(1, 2)$ for $\lambda = @{p}$, and $(1, -1)$ for $\lambda = @{q}$.
          - title: Split the starting point between them
            text: |
              With $A$ of one and $B$ of the other,
              $$A + B = @{A + B}, \quad 2A - B = @{2 * A - B}$$
              So $A = @{A}$ and $B = @{B}$. Both eigenvectors start with 1, so these are the coefficients in $x(t)$.
        takeaway: The constants of a solution are the starting point's coordinates along the eigenvectors.
      - id: start-that-reaches-origin
        title: The start that leads to the origin
        skill: 2
        kind: chain
        variants:
          - {a: 1, b: 2, c: 3, d: 0, s: 4}
          - {a: 2, b: 1, c: 4, d: -1, s: 3}
          - {a: 1, b: 4, c: 2, d: -1, s: 5}
        let:
          T: a + d
          D: a * d - b * c
          p: (T + sqrt(T^2 - 4 * D)) / 2
          q: T - p
        prompt: |
          A solution of this system has $x(0) = @{s}$ and approaches the origin as $t \to \infty$. Find $y(0)$.
          $$\begin{aligned} x' &= @{lincomb([a, b], ["x", "y"])} \\ y' &= @{lincomb([c, d], ["x", "y"])} \end{aligned}$$
        number:
          answer: s * (q - a) / b
          slips:
            - value: s * (p - a) / b
              why: That starts on the eigenvector of the positive eigenvalue, and moves straight away from the origin.
            - value: -s * a / b
              why: That makes $x'$ zero at the start, but does not remove the growing mode.
        verify: 'norm(ode(f(t, y) = [a*y[1] + b*y[2], c*y[1] + d*y[2]], 0, [s, answer], 3)) < 0.1'
        steps:
          - title: Find the rates of the two modes
            text: |
              The characteristic equation is $@{poly([1, -T, D], "\lambda")} = 0$, with the roots $@{p}$ and $@{q}$.
          - title: Decide which mode may be present
            text: |
              Any amount of $e^{@{p}t}$ would carry the solution away. So the starting point must be an eigenvector for $@{q}$, which means that $x' = @{q}x$ there.
          - title: Solve for the other coordinate
            text: |
              Put $x = @{s}$ into the equation for $x'$.
              $$@{a * s} @{term(b, "y")} = @{q * s}$$
              So $y(0) = @{s * (q - a) / b}$.
        takeaway: At a saddle, only the line of the negative eigenvalue leads to the equilibrium.
      - id: ratio-in-two-tanks
        title: Two tanks being flushed
        skill: 2
        kind: chain
        variants:
          - {a: 4, b: 1}
          - {a: 9, b: 1}
          - {a: 9, b: 4}
        let:
          g: sqrt(a * b)
        prompt: |
          Two connected tanks hold $x$ and $y$ grams of dye, and are flushed with clean water. At first $x = 10$ and $y = 0$. What does the ratio $y/x$ approach as $t \to \infty$?
          $$\begin{aligned} x' &= @{lincomb([-a, b], ["x", "y"])} \\ y' &= @{a}x - @{a}y \end{aligned}$$
        figures:
          - alt: Clean water enters tank x. Pipes run both ways between tanks x and y, and a drain leaves tank y.
            diagram: |
              height 90
              rect 0,0 2,2 "x" blue fill
              rect 4,0 6,2 "y" blue fill
              arrow -2,1.5 0,1.5 "water" gray mid above
              arrow 2,1.5 4,1.5 orange
              arrow 4,0.5 2,0.5 orange
              arrow 6,0.5 8,0.5 "drain" gray mid above
        number:
          answer: g / b
          slips:
            - value: a / b
              why: That sets $x' = 0$, but $x$ keeps falling in proportion to itself.
            - value: '1'
              why: That sets $y' = 0$, which holds only at the moment when $y$ peaks.
        verify: 'E = ode(f(t, y) = [-a*y[1] + b*y[2], a*y[1] - a*y[2]], 0, [1e6, 0], 2.5); near(answer, E[2]/E[1], 1e-3)'
        steps:
          - title: Find the two rates of decay
            text: |
              The diagonal entries are equal, so the characteristic equation is $(\lambda + @{a})^2 = @{a * b}$. Its roots are $@{g - a}$ and $@{-g - a}$.
          - title: Find the direction of the slower mode
            text: |
              For $\lambda = @{g - a}$, the top row gives $@{coef(b, "y")} = @{g}x$. The faster mode has the opposite slope.
          - title: See which direction survives
            text: |
              The start $(10, 0)$ lies on neither line, so both modes are present. The faster becomes negligible beside the slower, and $y/x$ approaches @{g / b}.
        takeaway: When both modes decay, almost every solution comes in along the slower eigenvector.
  - id: spirals-and-portraits
    title: Spirals and Phase Portraits
    cards:
      - title: Complex eigenvalues make a rotation
        text: |
          If the eigenvalues are $\alpha \pm i\beta$, each component has the form
          $$e^{\alpha t}(A\cos\beta t + B\sin\beta t)$$
          Its starting value is $A$, and its starting rate, read from the system, is $\alpha A + \beta B$. A turn around the origin takes the time $2\pi/\beta$. To find the direction, test the velocity at $(1, 0)$.

          For $x' = -x - 5y$, $y' = 5x - y$, the eigenvalues are $-1 \pm 5i$. At $(1, 0)$ we have $y' > 0$, so the paths spiral inward counterclockwise.
        figures:
          - alt: A path starts on the positive x-axis and spirals counterclockwise into the origin.
            plot: |
              x -1.3..1.5 "x" bare
              y -0.6..0.9 "y" bare
              axes equal nogrid
              param exp(-t)*cos(5*t), exp(-t)*sin(5*t) on=0..0.45 blue arrow
              param exp(-t)*cos(5*t), exp(-t)*sin(5*t) on=0.43..3 blue
              point 1,0
      - title: Two numbers classify the portrait
        text: |
          The eigenvalues add up to the trace $T$ and multiply to the determinant $D$.

          If $D < 0$, they have opposite signs, and the origin is a **saddle**. If $D > 0$ and $T^2 > 4D$, they are real with one sign, making a **node**. If $T^2 < 4D$, they are complex, making a **spiral**, or a **center** of closed loops when $T = 0$.

          Nodes and spirals are stable if $T < 0$, and unstable if $T > 0$. So $T = 3$ with $D = 1$ is an unstable node.
    problems:
      - id: four-portraits
        title: Naming four phase portraits
        skill: 4
        variants:
          - {k: 3}
          - {k: 5}
        prompt: |
          In each system, $x' = -x + y$. Match the equation for $y'$ to the phase portrait.
        match:
          - left: $y' = @{k}x - y$
            right: Saddle
            why: The determinant is $@{1 - k}$, so the eigenvalues have opposite signs despite the negative trace.
          - left: $y' = -@{k}x - y$
            right: Stable spiral
            why: The trace is $-2$, and its square is less than $4D = @{4 + 4 * k}$.
          - left: $y' = -@{k}x + y$
            right: Center
            why: The trace is zero and the determinant is positive.
          - left: $y' = x - @{k}y$
            right: Stable node
            why: The determinant is positive, and the square of the negative trace exceeds $4D = @{4 * k - 4}$.
        steps:
          - title: Find each trace and determinant
            text: |
              For $y' = cx + dy$, they are $T = d - 1$ and $D = -d - c$.

              | $y'$ | $T$ | $D$ |
              |---|---|---|
              | $@{k}x - y$ | $-2$ | $@{1 - k}$ |
              | $-@{k}x - y$ | $-2$ | $@{1 + k}$ |
              | $-@{k}x + y$ | $0$ | $@{k - 1}$ |
              | $x - @{k}y$ | $@{-k - 1}$ | $@{k - 1}$ |
          - title: Settle the cases that signs decide
            text: |
              A negative determinant always means a saddle. A positive one with zero trace means a center.
          - title: Test the other two for complex eigenvalues
            text: |
              Both are stable. For one, $T^2 - 4D = @{-4 * k}$, which makes a spiral. For the other it is @{(k + 1)^2 - 4 * (k - 1)}, which makes a node.
        takeaway: Check the determinant before the trace, since a saddle can have a trace of either sign.
      - id: system-from-spiral
        title: The system behind a spiral
        skill: 3
        variants:
          - {a: -1, b: -4, key: incw, way: clockwise, size: toward}
          - {a: 1, b: 4, key: outccw, way: counterclockwise, size: away from}
          - {a: 1, b: -4, key: outcw, way: clockwise, size: away from}
        let:
          s: 'a > 0 ? -2.6 : 0'
        prompt: |
          Which system has a solution that follows this path?
        figures:
          - alt: A path spirals @{way}, moving @{size} the origin.
            plot: |
              x -1.6..1.6 "x" bare
              y -1.05..1.05 "y" bare
              axes equal nogrid
              param exp((@{a})*t)*cos((@{b})*t), exp((@{a})*t)*sin((@{b})*t) on=@{s}..@{-a * 0.2} blue arrow
              param exp((@{a})*t)*cos((@{b})*t), exp((@{a})*t)*sin((@{b})*t) on=@{round(-a * 0.2 - 0.02, 2)}..@{s + 2.6} blue
        choice:
          pick: key
          options:
            - id: incw
              text: $x' = -x + 4y$, $y' = -4x - y$
              why: That has a negative trace, so its paths wind inward.
            - id: inccw
              text: $x' = -x - 4y$, $y' = 4x - y$
              why: That winds inward and counterclockwise.
            - id: outcw
              text: $x' = x + 4y$, $y' = -4x + y$
              why: That winds outward and clockwise.
            - id: outccw
              text: $x' = x - 4y$, $y' = 4x + y$
              why: That crosses the positive $x$-axis going up, so it turns counterclockwise.
        verify: 'V = answer == "incw" ? [-1, -4] : (answer == "inccw" ? [-1, 4] : (answer == "outcw" ? [1, -4] : [1, 4])); near(V, [slope(f(t) = exp(a*t)*cos(b*t), 0), slope(g(t) = exp(a*t)*sin(b*t), 0)], 1e-4)'
        steps:
          - title: Read the real part of the eigenvalues from the path
            text: |
              The arrow leads @{size} the origin, so the real part is @{a > 0 ? "positive" : "negative"}. It is half of the trace, so we need the trace $@{2 * a}$.
          - title: Read the direction of turning
            text: |
              Going @{way}, the path crosses the positive $x$-axis heading @{b > 0 ? "up" : "down"}. So $y'$ is @{b > 0 ? "positive" : "negative"} at $(1, 0)$.
          - title: Combine the two signs
            text: |
              At $(1, 0)$, the value of $y'$ is the coefficient of $x$ in its equation.
              $$x' = @{lincomb([a, -b], ["x", "y"])}, \quad y' = @{lincomb([b, a], ["x", "y"])}$$
        takeaway: Eigenvalues say whether a spiral grows, but only a test velocity says which way it turns.
      - id: component-of-spiral
        title: One coordinate of a spiral
        skill: 3
        kind: chain
        variants:
          - {g: -1, w: 2, h: 2, b: 4, X: 1, Y: 2}
          - {g: 2, w: 3, h: 3, b: 6, X: 2, Y: 3}
          - {g: -2, w: 2, h: 4, b: 2, X: 3, Y: 1}
        let:
          c: (h^2 + w^2) / b
          V: (g + h) * X - b * Y
          B: (V - g * X) / w
        prompt: |
          What is $x(t)$, if $x(0) = @{X}$ and $y(0) = @{Y}$?
          $$\begin{aligned} x' &= @{lincomb([g + h, -b], ["x", "y"])} \\ y' &= @{lincomb([c, g - h], ["x", "y"])} \end{aligned}$$
        choice:
          show: '$e^{@{coef(g, "t")}}(@{coef(X, "\cos")} @{w}t @{term(frac(it), "\sin")} @{w}t)$'
          right: {value: B}
          wrong:
            - value: V / w
              why: That leaves the derivative of the exponential out of the starting rate.
            - value: Y
              why: That uses $y(0)$ as the sine's coefficient, which must come from $x'(0)$.
            - value: w * B
              why: That differentiates the sine without its inner factor @{w}.
        verify: 'near(exp(g*0.4)*(X*cos(w*0.4) + answer*sin(w*0.4)), ode(f(t, y) = [(g + h)*y[1] - b*y[2], (h^2 + w^2)/b*y[1] + (g - h)*y[2]], 0, [X, Y], 0.4)[1], 1e-5)'
        steps:
          - title: Find the eigenvalues and the form that they give
            text: |
              The trace is $@{2 * g}$ and the determinant is @{g^2 + w^2}, so $\lambda = @{g} \pm @{w}i$.
              $$x = e^{@{coef(g, "t")}}(A\cos @{w}t + B\sin @{w}t)$$
          - title: Get the starting rate from the system
            text: |
              This is where $y(0)$ enters, with no need for a complex eigenvector.
              $$x'(0) = @{(g + h) * X} - @{b * Y} = @{V}$$
          - title: Fit the value and the rate
            text: |
              The value gives $A = @{X}$. By the product rule, the rate gives
              $$@{g * X} + @{w}B = @{V}$$
              So $B = @{B}$.
        takeaway: The system itself supplies the starting rate that a single component needs.
      - id: half-turn-later
        title: Half a turn later
        skill: 3
        kind: chain
        variants:
          - {g: 1, w: 2, h: 2, b: 4, X: 10}
          - {g: 1, w: 3, h: 3, b: 6, X: 8}
          - {g: 1, w: 4, h: 2, b: 5, X: 12}
        let:
          c: (h^2 + w^2) / b
        prompt: |
          A solution of this system starts at $(@{X}, 0)$. Find its $x$-coordinate when it next meets the $x$-axis.
          $$\begin{aligned} x' &= @{lincomb([h - g, -b], ["x", "y"])} \\ y' &= @{lincomb([c, -g - h], ["x", "y"])} \end{aligned}$$
        figures:
          - alt: The start of the path rises from (@{X}, 0) and curves over to the left.
            plot: |
              x @{-0.75 * X}..@{1.5 * X} "x" ticks=@{X}
              y @{-0.25 * X}..@{X} "y" bare
              axes equal nogrid
              param @{X}*exp(-t)*(cos(@{w}*t) + @{h / w}*sin(@{w}*t)), @{X * c / w}*exp(-t)*sin(@{w}*t) on=0..1.8/@{w} blue arrow
              point @{X},0
        number:
          answer: -X * exp(-g * pi / w)
          decimals: 2
          slips:
            - value: X * exp(-2 * g * pi / w)
              why: That is after a full turn. The path meets the negative half of the axis first.
            - value: -X * exp(-2 * g * pi / w)
              why: That uses the whole trace as the rate of decay. The real part is half of it.
        verify: 'F(t, y) = [(h - g)*y[1] - b*y[2], (h^2 + w^2)/b*y[1] - (g + h)*y[2]]; R(t, r) = r*dot(F(0, [cos(t), sin(t)]), [cos(t), sin(t)])/dot(F(0, [cos(t), sin(t)]), [-sin(t), cos(t)]); near(-answer, ode(R, 0, X, pi), 1e-5)'
        steps:
          - title: Find the rates of decay and rotation
            text: |
              With the trace $@{-2 * g}$ and the determinant @{g^2 + w^2}, the eigenvalues are $-@{g} \pm @{w}i$.
          - title: Find when the height is zero again
            text: |
              Since $y$ starts at 0, it has no cosine term, and is a multiple of $e^{-t}\sin @{w}t$. It next vanishes at $t = \pi/@{w}$.
          - title: Evaluate the other coordinate then
            text: |
              The sine is 0 and the cosine is $-1$, so the sine's coefficient is never needed.
              $$x = -@{X}e^{-\pi/@{w}} \approx @{fix(-X * exp(-g * pi / w), 2)}$$
        takeaway: Every half turn of a linear spiral multiplies the position by the same negative number.
      - id: window-for-stable-node
        title: The constants that give a stable node
        skill: 4
        kind: chain
        variants:
          - {a: 1, d: 5, b: 1}
          - {a: 2, d: 6, b: 2}
          - {a: 3, d: 9, b: 3}
        let:
          lo: a * d / b
          hi: (a + d)^2 / (4 * b)
        prompt: |
          For exactly which $k$ is the origin a stable node with two different eigenvalues?
          $$\begin{aligned} x' &= @{lincomb([a, -b], ["x", "y"])} \\ y' &= kx - @{d}y \end{aligned}$$
        choice:
          right: {value: '[lo, hi]', text: '$@{lo} < k < @{hi}$'}
          wrong:
            - value: '[lo, 99]'
              text: $k > @{lo}$
              why: That makes the origin stable, but includes the values for which it is a spiral.
            - value: '[-99, hi]'
              text: $k < @{hi}$
              why: That makes the eigenvalues real, but includes the values for which one is positive.
            - value: '[lo, lo + (a - d)^2/b]'
              text: $@{lo} < k < @{lo + (a - d)^2 / b}$
              why: That compares $T^2$ with $D$, leaving out the factor 4.
        verify: 'ok(k) = (a + d)^2 > 4*b*k and re(a - d + sqrt((a + d)^2 - 4*b*k)) < 0; everywhere(f(k) = ok(k) == (answer[1] < k and k < answer[2]), 0, 25)'
        steps:
          - title: Write the trace and determinant
            text: |
              The trace is negative whatever $k$ is.
              $$T = @{a - d}, \quad D = @{coef(b, "k")} - @{a * d}$$
          - title: Rule out a saddle
            text: |
              Both eigenvalues must have the same sign, so $D > 0$. That needs $k > @{lo}$.
          - title: Rule out a spiral
            text: |
              Different real eigenvalues need $4D < T^2$.
              $$@{coef(b, "k")} - @{a * d} < @{(a - d)^2 / 4}$$
              So $k < @{hi}$ as well.
        takeaway: At a fixed nonzero trace, raising the determinant turns a saddle into a node and then into a spiral.
  - id: nonlinear-systems
    title: Nonlinear Systems
    cards:
      - title: Where both rates are zero
        text: |
          An **equilibrium** needs $x' = 0$ and $y' = 0$ together. Factor each rate, and pair every factor of one with every factor of the other.

          With prey $x$ and predators $y$, a simple model is
          $$x' = x(3 - y), \quad y' = y(x - 2)$$
          Both species are absent at $(0, 0)$, and they coexist at $(2, 3)$. Notice that the predators' equation fixes the number of prey, and the prey's equation fixes the number of predators. An equilibrium with a negative coordinate has no meaning for populations.
        figures:
          - alt: Direction arrows circle counterclockwise around the point (2, 3), where the dashed lines x = 2 and y = 3 cross.
            plot: |
              x 0..4 "prey x" step=1
              y 0..5 "predators y" step=1
              axes nogrid
              vectors x*(3 - y)/sqrt(0.1 + (x*(3 - y))^2 + (y*(x - 2))^2), y*(x - 2)/sqrt(0.1 + (x*(3 - y))^2 + (y*(x - 2))^2) step=0.5
              vline 2
              hline 3
              point 2,3
      - title: Up close, a system is nearly linear
        text: |
          Near an equilibrium of $x' = f(x, y)$, $y' = g(x, y)$, small displacements follow the **Jacobian** matrix, evaluated there. Each entry is a derivative with the other variable held constant.
          $$J = \begin{bmatrix} f_x & f_y \\ g_x & g_y \end{bmatrix}$$
          Saddles, nodes and spirals of $J$ carry over. If an eigenvalue has a real part of zero, the neglected terms can change the picture. It may then help to track $x^2 + y^2$ directly.

          For $x' = y$, $y' = x - x^2 - y$, the origin has $D = -1$, a saddle. The point $(1, 0)$ has $T = -1$ and $D = 1$, a stable spiral.
    problems:
      - id: crowded-prey
        title: Coexisting with crowded prey
        skill: 5
        variants:
          - {r: 10, s: 2, b: 0.5, d: 6, c: 2}
          - {r: 12, s: 3, b: 2, d: 8, c: 4}
          - {r: 15, s: 2, b: 0.5, d: 12, c: 3}
        let:
          X: d / c
        prompt: |
          Prey $x$ and predators $y$, both in thousands, follow this model. Find $y$ at the equilibrium where both are present.
          $$\begin{aligned} x' &= @{r}x - @{s}x^2 - @{b}xy \\ y' &= -@{d}y + @{c}xy \end{aligned}$$
        number:
          answer: (r - s * X) / b
          slips:
            - value: r / b
              why: That ignores the crowding term, which uses up part of the prey's growth.
            - value: X
              why: That is the prey's level, which is what the predators' equation fixes.
        verify: 'near(answer, ode(f(t, y) = [y[1]*(r - s*y[1] - b*y[2]), y[2]*(c*y[1] - d)], 0, [2, 2], 10)[2], 1e-4)'
        steps:
          - title: Factor each rate
            text: |
              Neither population is zero, so the other factors must be.
              $$\begin{aligned} x(@{r} - @{s}x - @{b}y) &= 0 \\ y(@{c}x - @{d}) &= 0 \end{aligned}$$
          - title: Start with the equation that has one unknown
            text: |
              The predators break even only when $x = @{d}/@{c} = @{X}$.
          - title: Find how many predators hold the prey there
            text: |
              They must eat exactly the growth that crowding leaves.
              $$y = \frac{@{r} - @{s} \times @{X}}{@{b}} = @{(r - s * X) / b}$$
        takeaway: The predators' equation sets the level of the prey, and the prey's surplus sets the level of the predators.
      - id: spraying-both-species
        title: A spray that kills both species
        skill: 5
        kind: chain
        variants:
          - {r: 8, b: 2, d: 6, c: 2, h: 2}
          - {r: 9, b: 3, d: 5, c: 0.5, h: 3}
          - {r: 14, b: 2, d: 8, c: 4, h: 4}
        prompt: |
          Aphids $x$ and ladybugs $y$ follow this model.
          $$\begin{aligned} x' &= @{r}x - @{b}xy \\ y' &= -@{d}y + @{c}xy \end{aligned}$$
          A spray now removes aphids at the extra rate $@{h}x$, and ladybugs at the extra rate $@{h}y$. Where is the new equilibrium $(x, y)$ with both present?
        choice:
          show: '$(@{it})$'
          right: {value: '[(d + h)/c, (r - h)/b]'}
          wrong:
            - value: '[(d - h)/c, (r - h)/b]'
              why: That lowers the ladybugs' death rate, but the spray adds to it.
            - value: '[d/c, (r - h)/b]'
              why: That applies the spray only to the aphids' equation.
            - value: '[(r - h)/b, (d + h)/c]'
              why: That takes each species' level from its own equation, which actually fixes the other's.
        verify: 'near(r*answer[1] - b*prod(answer), h*answer[1]) and near(c*prod(answer) - d*answer[2], h*answer[2])'
        steps:
          - title: Add the losses to the model
            text: |
              The aphids' growth rate falls, and the ladybugs' death rate rises.
              $$\begin{aligned} x' &= x(@{r - h} - @{b}y) \\ y' &= y(@{c}x - @{d + h}) \end{aligned}$$
          - title: Set the factors in parentheses to zero
            text: |
              Each one fixes the level of the other species.
              $$x = \frac{@{d + h}}{@{c}} = @{(d + h) / c}, \quad y = \frac{@{r - h}}{@{b}} = @{(r - h) / b}$$
          - title: Compare with the unsprayed field
            text: |
              That had its equilibrium at $(@{d / c}, @{r / b})$. The spray has **raised** the aphids' level, since the ladybugs now need more food to break even.
        takeaway: In the simplest predator-prey model, harming both species shifts the balance toward the prey.
      - id: classify-by-jacobian
        title: The type of a nonlinear equilibrium
        skill: 6
        kind: chain
        variants:
          - {X: 1, k: 3, key: saddle}
          - {X: -2, k: 3, key: spiral}
          - {X: -1, k: 8, key: node}
        let:
          T: X - k
          D: -2 * k * X
        prompt: |
          What kind of equilibrium does this system have at $(@{X}, @{X})$?
          $$\begin{aligned} x' &= @{k}(y - x) \\ y' &= xy - @{X^2} \end{aligned}$$
        choice:
          pick: key
          options:
            - id: saddle
              text: A saddle
              why: That needs a negative determinant, and here it is $@{D}$.
            - id: spiral
              text: A stable spiral
              why: That needs complex eigenvalues, but $T^2 - 4D = @{T^2 - 4 * D}$.
            - id: node
              text: A stable node
              why: That needs $0 < 4D \le T^2$, but here $4D = @{4 * D}$ and $T^2 = @{T^2}$.
            - id: out
              text: An unstable spiral
              why: That needs a positive trace, and here it is $@{T}$.
        verify: 'L = eigs([[-k, k], [slope(f(u) = u*X, X), slope(g(v) = X*v, X)]], {eigenvectors: false}).values; answer == (max(re(L)) > 0 ? "saddle" : (max(abs(im(L))) > 1e-6 ? "spiral" : "node"))'
        steps:
          - title: Differentiate both rates
            text: |
              The product $xy$ contributes to both entries of its row.
              $$J = \begin{bmatrix} -@{k} & @{k} \\ y & x \end{bmatrix}$$
          - title: Evaluate the matrix at the equilibrium
            text: |
              Both entries of the bottom row are $@{X}$.
              $$T = @{T}, \quad D = @{-k * X} - @{par(k * X)} = @{D}$$
          - title: Classify the linear system
            text: |
              Here $T^2 - 4D = @{T^2 - 4 * D}$. @{D < 0 ? "The eigenvalues are real, and the negative determinant gives them opposite signs. So the point is a saddle." : (T^2 < 4 * D ? "The eigenvalues are complex, and the negative trace makes them decay. So the point is a stable spiral." : "The eigenvalues are real, with a positive product and a negative sum. So the point is a stable node.")}
        takeaway: A Jacobian varies from point to point, so evaluate it at the equilibrium before classifying.
      - id: period-of-small-cycles
        title: The period of small population cycles
        skill: 6
        kind: chain
        variants:
          - {r: 0.9, b: 0.03, d: 0.4, c: 0.002}
          - {r: 1.6, b: 0.04, d: 0.4, c: 0.001}
          - {r: 0.5, b: 0.02, d: 0.32, c: 0.004}
        let:
          X: round(d / c)
          Y: round(r / b)
          w: round(sqrt(r * d), 6)
        prompt: |
          Hares $x$ and lynx $y$ follow this model, with time in years. They cycle around an equilibrium. Find the period of very small cycles.
          $$\begin{aligned} x' &= @{r}x - @{b}xy \\ y' &= -@{d}y + @{c}xy \end{aligned}$$
        figures:
          - alt: A small closed loop runs counterclockwise around a point in the first quadrant.
            plot: |
              x 0..2 "hares" bare
              y 0..1.6 "lynx" bare
              axes height=120 nogrid
              param 1 + 0.25*cos(t), 1 + 0.3*sin(t) blue midarrow
              point 1,1
        number:
          answer: 2 * pi / w
          decimals: 1
          unit: years
          slips:
            - value: 2 * pi / w^2
              why: That uses the determinant as the frequency, without taking its square root.
            - value: 1 / w
              why: That is the time for one radian of the cycle. A whole cycle has $2\pi$.
        verify: 'E = ode(f(t, y) = [y[1]*(r - b*y[2]), y[2]*(c*y[1] - d)], 0, [1.001*d/c, r/b], answer/4); abs(E[1]*c/d - 1) < 1e-5'
        steps:
          - title: Find the equilibrium with both species present
            text: |
              Dividing each equation by its own population gives
              $$x = \frac{@{d}}{@{c}} = @{X}, \quad y = \frac{@{r}}{@{b}} = @{Y}$$
          - title: Linearize there
            text: |
              The diagonal entries $@{r} - @{b}y$ and $@{c}x - @{d}$ both vanish. The others are $-@{b}x$ and $@{c}y$.
              $$J = @{mat([[0, round(-b * X, 6)], [round(c * Y, 6), 0]])}$$
          - title: Read the period from the eigenvalues
            text: |
              They satisfy $\lambda^2 = -@{round(r * d, 6)}$, so the frequency is @{w} radians per year.
              $$\frac{2\pi}{@{w}} \approx @{fix(2 * pi / w, 1)}\ \text{years}$$
        takeaway: The imaginary part of the Jacobian's eigenvalues is the frequency of small oscillations.
      - id: center-that-is-not
        title: When the linear terms cannot decide
        skill: 6
        kind: chain
        variants:
          - {w: 2, a: -3, b: 0, key: inward}
          - {w: 3, a: 2, b: 0, key: outward}
          - {w: 4, a: 0, b: 2, key: loops}
        prompt: |
          Let $r^2 = x^2 + y^2$. How do the solutions of this system that start near the origin behave?
          $$\begin{aligned} x' &= @{lincomb([-w, a, -b], ["y", "xr^2", "yr^2"])} \\ y' &= @{lincomb([w, a, b], ["x", "yr^2", "xr^2"])} \end{aligned}$$
        choice:
          pick: key
          options:
            - id: inward
              text: They spiral in to the origin
              why: That needs the distance from the origin to shrink, but $xx' + yy'$ is never negative here.
            - id: outward
              text: They spiral away from the origin
              why: That needs the distance from the origin to grow, but $xx' + yy'$ is never positive here.
            - id: loops
              text: They follow closed loops
              why: The linearization has closed loops, but here the cubic terms change the distance on every turn.
            - id: saddle
              text: They approach and then leave, as at a saddle
              why: A saddle needs a negative determinant, and the Jacobian's is @{w^2}.
        verify: 'R = norm(ode(f(t, y) = (w + b*dot(y, y))*[-y[2], y[1]] + a*dot(y, y)*y, 0, [0.2, 0], 2)); answer == (R < 0.199 ? "inward" : (R > 0.201 ? "outward" : "loops"))'
        steps:
          - title: Try the linearization
            text: |
              Without the cubic terms, the eigenvalues are $\pm @{w}i$. So the solutions rotate, but a real part of zero leaves their growth or decay undecided.
          - title: Track the distance from the origin
            text: |
              Differentiating $r^2$ gives $rr' = xx' + yy'$. On substituting, all the terms with a factor $xy$ cancel.
              $$rr' = @{a == 0 ? 0 : coef(a, "r^4")}$$
          - title: Read the sign
            text: |
              @{a == 0 ? "The distance never changes. These cubic terms alter only the speed of rotation, so the paths are circles." : (a > 0 ? "The distance grows everywhere but at the origin, so the rotating solutions spiral outward." : "The distance shrinks everywhere but at the origin, so the rotating solutions spiral inward.")}
        takeaway: When the linearization is a center, the nonlinear terms decide whether the equilibrium attracts, repels or does neither.
