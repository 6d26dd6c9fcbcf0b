skills:
  - Classify a point as ordinary, regular singular or irregular singular
  - Find the radius within which a series solution must converge
  - Derive the recurrence for the coefficients of a series
  - Find the leading terms of a series solution
  - Solve a Cauchy-Euler equation
  - Find the exponents and first terms of a Frobenius series
lessons:
  - id: power-series
    title: Solving With Power Series
    cards:
      - title: Compare one power at a time
        text: |
          Try $y = \sum a_nx^n$, in which $a_0 = y(0)$ and $a_1 = y'(0)$. Differentiating lowers every power by 1, and multiplying by $x$ raises it by 1.

          | Term | Coefficient of $x^n$ |
          |---|---|
          | $xy$ | $a_{n-1}$ |
          | $y'$ | $(n + 1)a_{n+1}$ |
          | $xy'$ | $na_n$ |
          | $y''$ | $(n + 2)(n + 1)a_{n+2}$ |
          | $x^2y''$ | $n(n - 1)a_n$ |

          An equation must balance for each power separately, which gives a **recurrence**. A coefficient with a negative index counts as zero.
      - title: From a recurrence to a series
        text: |
          For $y'' - xy' - y = 0$, the coefficient of $x^n$ gives
          $$(n + 2)(n + 1)a_{n+2} = (n + 1)a_n$$
          So $a_{n+2} = a_n/(n + 2)$. The even coefficients descend from $a_0$, and the odd ones from $a_1$. With $y(0) = 1$ and $y'(0) = 0$,
          $$y = 1 + \frac{x^2}{2} + \frac{x^4}{8} + \cdots$$
          If one coefficient in such a chain is zero, so are all the later ones. For data at $x = c$, first substitute $t = x - c$ throughout the equation.
    problems:
      - id: two-step-recurrence
        title: The rule for the coefficients
        skill: 3
        variants:
          - {p: 2, q: 5}
          - {p: 3, q: 2}
          - {p: 4, q: 3}
        prompt: |
          A series $y = \sum a_nx^n$ solves this equation. By what is $a_n$ multiplied to give $a_{n+2}$?
          $$y'' - @{p}xy' + @{q}y = 0$$
        choice:
          right: {value: '"(p*x - q)/((x + 2)*(x + 1))"', text: '$\dfrac{@{p}n - @{q}}{(n + 2)(n + 1)}$'}
          wrong:
            - value: '"(q - p*x)/((x + 2)*(x + 1))"'
              text: $\dfrac{@{q} - @{p}n}{(n + 2)(n + 1)}$
              why: That moves the terms in $a_n$ across the equation without changing their signs.
            - value: '"(p*x - q)/(x*(x - 1))"'
              text: $\dfrac{@{p}n - @{q}}{n(n - 1)}$
              why: That shifts the subscript in the series for $y''$, but not the factors in front of it.
            - value: '"(p*(x + 1) - q)/((x + 2)*(x + 1))"'
              text: $\dfrac{@{p}n @{term(p - q)}}{(n + 2)(n + 1)}$
              why: That gives $xy'$ the factor $n + 1$. Multiplying by $x$ has already restored the power, so no shift is needed.
        verify: 'R(n) = at(answer, n); abs(ode(f(t, y) = [y[2], p*t*y[2] - q*y[1]], 0, [1, 0], 0.2)[1] - (1 - q/2*0.04*(1 + 0.04*R(2)*(1 + 0.04*R(4)*(1 + 0.04*R(6)))))) < 1e-6'
        steps:
          - title: Write every term as a series in the same power
            text: |
              The power $x^n$ in $y''$ comes from differentiating $a_{n+2}x^{n+2}$ twice. In $xy'$ it comes from $a_nx^n$, with the factor $n$.
          - title: Set the total coefficient to zero
            text: |
              A power series is zero only if each of its coefficients is.
              $$\begin{aligned} &(n + 2)(n + 1)a_{n+2} \\ &- @{p}na_n + @{q}a_n = 0 \end{aligned}$$
          - title: Solve for the later coefficient
            text: |
              Both terms in $a_n$ change sign as they cross over.
              $$a_{n+2} = \frac{@{p}n - @{q}}{(n + 2)(n + 1)}\,a_n$$
        takeaway: When you shift an index, shift it in the factors as well as in the subscript.
      - id: three-step-chain
        title: A coefficient far along a series
        skill: 4
        variants:
          - {k: 6, s: 2, v: 7}
          - {k: 3, s: 4, v: 14}
          - {k: 12, s: 3, v: 7}
        let:
          A: k * v / 12
        prompt: |
          Find the coefficient of $x^7$ in the power series of the solution with $y(0) = @{s}$ and $y'(0) = @{v}$.
          $$y'' = @{k}xy$$
        number:
          answer: k * A / 42
          slips:
            - value: k^2 * s / 180
              why: That follows the chain from $a_0$, which reaches $x^6$ and skips $x^7$.
            - value: 10 * k^2 * v
              why: That is the seventh derivative at 0. The coefficient is that divided by $7!$.
        verify: 'near(answer, integrate(f(u) = (1 - u)*k*u*integrate(g(w) = (u - w)*k*v*w^2, 0, u), 0, 1))'
        steps:
          - title: Find how far the recurrence reaches
            text: |
              Multiplying by $x$ raises each power, so comparing the coefficients of $x^n$ links indices that are three apart.
              $$a_{n+2} = \frac{@{k}a_{n-1}}{(n + 2)(n + 1)}$$
          - title: Trace the wanted coefficient back to the start
            text: |
              It comes from $a_4$, which comes from $a_1 = y'(0) = @{v}$. The value $y(0)$ plays no part.
          - title: Run that chain forward
            text: |
              Use $n = 2$ and then $n = 5$.
              $$a_4 = \frac{@{k} \times @{v}}{4 \times 3} = @{A}$$
              $$a_7 = \frac{@{k} \times @{A}}{7 \times 6} = @{k * A / 42}$$
        takeaway: Trace a coefficient back through its recurrence first, and work out only the chain that leads to it.
      - id: series-about-one
        title: A series centered away from zero
        skill: 4
        kind: chain
        variants:
          - {c: 2, s: 3, v: 6}
          - {c: 3, s: 6, v: 4}
          - {c: 4, s: 9, v: -3}
        prompt: |
          The solution of $y'' = xy$ with $y(@{c}) = @{s}$ and $y'(@{c}) = @{v}$ is expanded in powers of $x - @{c}$. Find the coefficient of $(x - @{c})^3$.
        number:
          answer: (s + c * v) / 6
          slips:
            - value: s / 6
              why: That treats the factor $x$ as if it were $x - @{c}$.
            - value: c * v / 6
              why: That freezes the factor $x$ at @{c}, although it varies too.
        verify: 'F(t, y) = [y[2], t*y[1]]; near(6*answer, (ode(F, c, [s, v], c + 0.002)[2] - 2*v + ode(F, c, [s, v], c - 0.002)[2])/4e-6, 1e-3)'
        steps:
          - title: Rewrite the equation about the new center
            text: |
              With $t = x - @{c}$, the factor $x$ splits into two terms.
              $$y'' = @{c}y + ty$$
          - title: Pick the power that involves the wanted coefficient
            text: |
              Differentiating $a_3t^3$ twice gives $6a_3t$, so compare the coefficients of $t$.
              $$6a_3 = @{c}a_1 + a_0$$
          - title: Use the initial data
            text: |
              The value and slope at the center are $a_0$ and $a_1$.
              $$a_3 = \frac{@{c} \times @{par(v)} + @{s}}{6} = @{(s + c * v) / 6}$$
        takeaway: Expand an equation's coefficients about the same center as its solution.
      - id: series-that-stops
        title: A series that comes to an end
        skill: 3
        kind: chain
        variants:
          - {p: 3, N: 4}
          - {p: 5, N: 4}
          - {p: 4, N: 6}
        prompt: |
          For what constant $k$ is the solution with $y(0) = 1$ and $y'(0) = 0$ a polynomial of degree @{N}?
          $$(1 - x^2)y'' - @{p}xy' + ky = 0$$
        number:
          answer: N * (N - 1 + p)
          slips:
            - value: p * N
              why: That leaves out the contribution of $-x^2y''$.
            - value: (N - 2) * (N - 3 + p)
              why: That makes the coefficient of $x^@{N}$ zero, which ends the series one term too early.
        verify: 'Y(j) = ode(f(t, y) = [y[2], (p*t*y[2] - answer*y[1])/(1 - t^2)], 0, [1, 0], sqrt(j/7))[1]; D(m) = sumOf(g(j) = (-1)^j*combinations(m, j)*Y(j + 1), 0, m); abs(D(N/2 + 1)) < 1e-5 and abs(D(N/2)) > 1e-2'
        steps:
          - title: Find the recurrence
            text: |
              Only the plain $y''$ reaches ahead to $a_{n+2}$. The other three terms all involve $a_n$.
              $$a_{n+2} = \frac{n(n - 1) + @{p}n - k}{(n + 2)(n + 1)}\,a_n$$
          - title: Decide where the chain must break
            text: |
              Since $a_1 = 0$, only even powers appear. Degree @{N} needs $a_@{N} \ne 0$ and $a_@{N + 2} = 0$, so the numerator must vanish at $n = @{N}$.
          - title: Solve for the constant
            text: |
              The numerator grows with $n$, so no earlier coefficient vanishes.
              $$k = @{N} \times @{N - 1} + @{p} \times @{N} = @{N * (N - 1 + p)}$$
        takeaway: A series solution becomes a polynomial when the numerator of its recurrence hits zero.
      - id: exponential-coefficient
        title: A coefficient that is itself a series
        skill: 4
        kind: chain
        variants:
          - {k: 2, s: 4, v: 3}
          - {k: 3, s: 3, v: 2}
          - {k: 4, s: 8, v: -6}
        let:
          C: -s / 2 + k * v + k^2 * s / 2
        prompt: |
          Find the coefficient of $x^4$ in the power series of the solution with $y(0) = @{s}$ and $y'(0) = @{v}$.
          $$y'' + e^{@{k}x}y = 0$$
        number:
          answer: -C / 12
          slips:
            - value: s / 24
              why: That replaces the exponential by 1, its value at the origin.
            - value: -(C + k^2 * s / 2) / 12
              why: That expands the exponential without dividing its term in $x^2$ by 2.
        verify: 'F(t, y) = [y[2], -exp(k*t)*y[1]]; G(u) = -exp(k*u)*ode(F, 0, [s, v], u)[1]; near(24*answer, (G(0.002) + 2*s + G(-0.002))/4e-6, 1e-3)'
        steps:
          - title: Expand the exponential only as far as needed
            text: |
              The term $a_4x^4$ appears in $y''$ as $12a_4x^2$, so powers beyond $x^2$ can be dropped.
              $$e^{@{k}x} = 1 + @{k}x + @{k^2 / 2}x^2 + \cdots$$
          - title: Balance the constant terms
            text: |
              The initial data give $a_0 = @{s}$ and $a_1 = @{v}$. Then $2a_2 + a_0 = 0$, so $a_2 = @{-s / 2}$.
          - title: Collect the squared terms in the product
            text: |
              Three pairs of terms make $x^2$, and they total $a_2 + @{k}a_1 + @{k^2 / 2}a_0$.
              $$@{-s / 2} @{signed(k * v)} + @{k^2 * s / 2} = @{C}$$
          - title: Balance them against the second derivative
            text: |
              We need $12a_4 + @{C} = 0$, so $a_4 = @{-C / 12}$.
        takeaway: When a coefficient is not a polynomial, multiply the two series and keep only the powers that you need.
  - id: singular-points
    title: Singular Points and Convergence
    cards:
      - title: Three kinds of point
        text: |
          Divide an equation into the form $y'' + p(x)y' + q(x)y = 0$, and cancel common factors. A point $c$ is **ordinary** if $p$ and $q$ have power series there. Otherwise it is **singular**.

          A singular point is **regular** if $(x - c)p$ and $(x - c)^2q$ have power series. For quotients of polynomials, that allows one factor $x - c$ under $p$, and two under $q$. Anything worse is **irregular**.

          In $x^2y'' + y' + y = 0$, we have $p = 1/x^2$, so 0 is irregular.
      - title: The nearest singular point sets a radius
        text: |
          About an ordinary point, every series solution converges **at least** as far as the nearest singular point. Complex singular points count, and the distance from $c$ to $a + bi$ is
          $$\sqrt{(a - c)^2 + b^2}$$
          For $(x^2 + 1)y'' + y = 0$, the singular points are $\pm i$. A series about $x = 2$ therefore has a radius of at least $\sqrt{5}$, although nothing goes wrong on the real line.
        figures:
          - alt: In the complex plane, a circle centered at 2 on the real axis passes through i and −i.
            plot: |
              x -3..7 "Re" bare
              y -2.6..2.6 "Im" bare
              axes equal nogrid
              circle 2,0 sqrt(5) blue fill
              line 2,0 0,1 dashed orange
              point 2,0 "2" below
              point 0,1 "i" open left
              point 0,-1 "−i" open left
    problems:
      - id: classify-three-points
        title: Three points of one equation
        skill: 1
        variants:
          - {a: 2}
          - {a: 3}
        prompt: |
          Match each point to its type for this equation.
          $$\begin{aligned} &x^2(x - @{a})^2y'' + xy' \\ &+ (x + @{a})y = 0 \end{aligned}$$
        match:
          - left: $x = 0$
            right: Regular singular
            why: After canceling, $x$ appears once under $p$ and twice under $q$.
          - left: $x = @{a}$
            right: Irregular singular
            why: The factor $x - @{a}$ appears twice under $p$, where only once is allowed.
          - left: $x = -@{a}$
            right: Ordinary
            why: A zero in a numerator does no harm.
        steps:
          - title: Divide by the leading coefficient
            text: |
              One factor of $x$ cancels in the coefficient of $y'$.
              $$\begin{aligned} p &= \frac{1}{x(x - @{a})^2} \\ q &= \frac{x + @{a}}{x^2(x - @{a})^2} \end{aligned}$$
          - title: Find the singular points
            text: |
              The denominators vanish only at 0 and @{a}, so $-@{a}$ is ordinary.
          - title: Measure how bad each one is
            text: |
              Both $xp$ and $x^2q$ stay finite at 0, so it is regular. But $(x - @{a})p$ still blows up at @{a}, which makes that point irregular.
        takeaway: Equal powers in the leading coefficient can give different kinds of singular point, once factors cancel.
      - id: radius-from-complex-roots
        title: A radius with no real obstacle
        skill: 2
        variants:
          - {a: 1, b: 3, c: 5}
          - {a: 2, b: 2, c: -1}
          - {a: -1, b: 4, c: 1}
        let:
          R: hypot(a - c, b)
        prompt: |
          A solution of this equation is expanded in a power series about $x = @{c}$. What radius of convergence do the singular points guarantee?
          $$(@{poly([1, -2 * a, a^2 + b^2])})y'' + xy' + y = 0$$
        number:
          answer: R
          decimals: 2
          slips:
            - value: hypot(a, b)
              why: That measures from the origin, not from the center of the series.
            - value: abs(a - c)
              why: That uses only the real part of the singular points.
        verify: 'near(answer, min(abs(polynomialRoot(a^2 + b^2, -2*a, 1) - c)))'
        steps:
          - title: Find all the zeros of the leading coefficient
            text: |
              Completing the square shows that they are complex.
              $$@{factor(a)}^2 = -@{b^2}$$
              So the singular points are $@{a} \pm @{b}i$.
          - title: Locate them relative to the center
            text: |
              From $@{c}$, each is @{abs(a - c)} units along the real axis and @{b} units off it.
          - title: Measure the distance in the complex plane
            text: |
              The series converges in any disk about its center that holds no singular point.
              $$\sqrt{@{abs(a - c)}^2 + @{b}^2} \approx @{fix(R, 2)}$$
        takeaway: Complex singular points limit a real series just as real ones do.
      - id: hidden-cancellation
        title: A singular point that is milder than it looks
        skill: 1
        kind: chain
        variants:
          - {k: 2}
          - {k: 5}
        prompt: |
          For which equation is $x = 0$ a **regular singular** point?
        choice:
          right: $x^3y'' + @{k}y\sin x = 0$
          wrong:
            - text: $x^3y'' + @{k}y\cos x = 0$
              why: The cosine is 1 at the origin and cancels nothing, so $x^2q$ blows up. The point is irregular.
            - text: $xy'' + @{k}y\sin x = 0$
              why: The quotient $(\sin x)/x$ has a power series, so the point is ordinary.
            - text: $x^2y'' + @{k}y'\cos x = 0$
              why: Two factors of $x$ are allowed under the coefficient of $y$, but only one under that of $y'$.
        steps:
          - title: Count the factors of x hidden in each function
            text: |
              The series $\sin x = x - x^3/6 + \cdots$ holds one factor of $x$. The cosine starts at 1, and holds none.
          - title: Find how each coefficient behaves in standard form
            text: |
              Near the origin,

              | Coefficient | Of | Acts like |
              |---|---|---|
              | $(\sin x)/x$ | $y$ | $1$ |
              | $(\sin x)/x^3$ | $y$ | $1/x^2$ |
              | $(\cos x)/x^3$ | $y$ | $1/x^3$ |
              | $(\cos x)/x^2$ | $y'$ | $1/x^2$ |
          - title: Compare with what a regular point allows
            text: |
              Something must blow up, but no faster than $1/x$ beside $y'$, or $1/x^2$ beside $y$. Only $(\sin x)/x^3$ does so.
        takeaway: Replace each function by the first term of its series before counting powers at a singular point.
      - id: rank-centers
        title: Ranking four centers
        skill: 2
        kind: chain
        prompt: |
          Order these centers by the radius of convergence that is guaranteed for a power series solution, from smallest to largest.
          $$(x - 6)(x^2 + 9)y'' + y = 0$$
        order:
          - text: $x = 4$
            why: The real singular point is only 2 away.
          - text: $x = 0$
            why: The complex singular points are 3 away.
          - text: $x = 10$
            why: The real singular point is 4 away, and the complex ones are much farther.
          - text: $x = -4$
            why: The complex singular points are 5 away, and the real one is 10 away.
        verify: 'R(c) = min(abs(concat([6], polynomialRoot(9, 0, 1)) - c)); R(4) < R(0) and R(0) < R(10) and R(10) < R(-4)'
        steps:
          - title: List every singular point
            text: |
              The leading coefficient vanishes at $6$ and at $\pm 3i$.
          - title: Measure both distances from each center
            text: |
              From a center $c$, they are $|c - 6|$ and $\sqrt{c^2 + 9}$.

              | Center | To $6$ | To $\pm 3i$ |
              |---|---|---|
              | $-4$ | 10 | 5 |
              | $0$ | 6 | 3 |
              | $4$ | 2 | 5 |
              | $10$ | 4 | $\sqrt{109}$ |
          - title: Keep the smaller in each row
            text: |
              The nearest obstacle decides. So the centers $4$, $0$, $10$ and $-4$ have the radii 2, 3, 4 and 5.
        takeaway: Which singular point limits a series depends on where the series is centered.
      - id: center-that-reaches
        title: A center that reaches a target
        skill: 2
        kind: chain
        variants:
          - {b: 3, X: 5}
          - {b: 2, X: 8}
          - {b: 4, X: 10}
        let:
          C: (X^2 - b^2) / (2 * X)
        prompt: |
          You want to evaluate solutions of $(x^2 + @{b^2})y'' + y = 0$ at $x = @{X}$, using power series about a real center $c$. The singular points guarantee convergence there exactly when $c > c_0$. Find $c_0$.
        number:
          answer: C
          slips:
            - value: X - b
              why: That keeps the radius at @{b}. It grows as the center moves away from the origin.
            - value: X / 2
              why: That places the singular points at the origin, ignoring their imaginary parts.
        verify: 'near(answer, root(f(c) = abs(c - b*1i) - abs(X - c), 0, X), 1e-5)'
        steps:
          - title: Write the guaranteed radius for a general center
            text: |
              The singular points are $\pm @{b}i$, so it is $\sqrt{c^2 + @{b^2}}$.
          - title: Put the target inside that radius
            text: |
              The target must be closer to the center than the singular points are. Squaring both distances,
              $$(@{X} - c)^2 < c^2 + @{b^2}$$
          - title: Solve the inequality
            text: |
              The terms in $c^2$ cancel, leaving $@{X^2} - @{2 * X}c < @{b^2}$.
              $$c_0 = \frac{@{X^2} - @{b^2}}{@{2 * X}} = @{C}$$
        takeaway: A series is sure to converge at any point that is nearer to its center than every singular point.
  - id: euler-and-frobenius
    title: Cauchy-Euler and Frobenius
    cards:
      - title: Try a power of x
        text: |
          In a **Cauchy-Euler** equation $x^2y'' + bxy' + cy = 0$, each derivative comes with a matching power of $x$. For $x > 0$, trying $y = x^r$ gives
          $$r(r - 1) + br + c = 0$$
          Two real roots give two powers. A repeated root gives $x^r$ and $x^r\ln x$. The roots $\alpha \pm i\beta$ give $x^\alpha\cos(\beta\ln x)$ and $x^\alpha\sin(\beta\ln x)$.

          For $x^2y'' + xy' - y = 0$, we get $r^2 - 1 = 0$, so $y = Ax + B/x$.
      - title: A power times a series
        text: |
          Near a regular singular point at 0, try a **Frobenius series** $\sum a_nx^{n + r}$, with $a_0 \ne 0$. The lowest power gives the **indicial equation**
          $$r(r - 1) + p_0r + q_0 = 0$$
          Here $p_0$ and $q_0$ are the limits of $xp$ and $x^2q$, in standard form. If the roots are real, the larger always gives a solution. Higher powers then give the recurrence.

          For $4xy'' + 2y' - y = 0$, we have $p_0 = \tfrac12$ and $q_0 = 0$, so $r$ is 0 or $\tfrac12$. With $y = x^{1/2} + a_1x^{3/2} + \cdots$, the terms in $x^{1/2}$ give $3a_1 + 3a_1 - 1 = 0$.
    problems:
      - id: two-powers
        title: A solution made of two powers
        skill: 5
        variants:
          - {p: 2, q: 3, A: 3, B: 4}
          - {p: 3, q: 1, A: 2, B: 5}
          - {p: 1, q: 2, A: 5, B: 2}
        prompt: |
          Find $y(2)$ for the solution with $y(1) = @{A + B}$ and $y'(1) = @{p * A - q * B}$.
          $$x^2y'' @{term(1 + q - p, "xy'")} - @{p * q}y = 0$$
        number:
          answer: A * 2^p + B / 2^q
          slips:
            - value: B * 2^p + A / 2^q
              why: That attaches each constant to the other power.
            - value: A * exp(p) + B * exp(-q)
              why: That turns the roots into exponentials. In this kind of equation, they are powers of $x$.
        verify: 'near(answer, ode(f(t, y) = [y[2], (p*q*y[1] - (1 + q - p)*t*y[2])/t^2], 1, [A + B, p*A - q*B], 2)[1], 1e-5)'
        steps:
          - title: Find which powers solve the equation
            text: |
              With $y = x^r$, the first term contributes $r(r - 1)$, not $r^2$.
              $$@{poly([1, q - p, -p * q], "r")} = 0$$
              The roots are $@{p}$ and $-@{q}$.
          - title: Fit the constants where every power is 1
            text: |
              Call their coefficients $A$ and $B$. At $x = 1$, each power's slope is its exponent.
              $$A + B = @{A + B}, \quad @{lincomb([p, -q], ["A", "B"])} = @{p * A - q * B}$$
              So $A = @{A}$ and $B = @{B}$.
          - title: Evaluate at the new point
            text: |
              The negative power becomes a division.
              $$y(2) = @{A} \times @{2^p} + \frac{@{B}}{@{2^q}} = @{A * 2^p + B / 2^q}$$
        takeaway: In a Cauchy-Euler equation, the second derivative contributes $r(r - 1)$.
      - id: euler-solution-shapes
        title: Powers, logarithms and waves
        skill: 5
        variants:
          - {a: 2}
          - {a: 3}
        prompt: |
          Match each equation to a function that solves it for $x > 0$.
        match:
          - left: $x^2y'' - @{2 * a - 1}xy' + @{a^2}y = 0$
            right: $x^@{a}\ln x$
            why: The equation for $r$ is $(r - @{a})^2 = 0$, and a repeated root brings a logarithm.
          - left: $x^2y'' - @{2 * a - 1}xy' + @{a^2 + 1}y = 0$
            right: $x^@{a}\sin(\ln x)$
            why: The roots are $@{a} \pm i$.
          - left: $x^2y'' + xy' + @{a^2}y = 0$
            right: $\sin(@{a}\ln x)$
            why: The roots are $\pm @{a}i$, with no real part.
          - left: $x^2y'' + xy' - @{a^2}y = 0$
            right: $x^{-@{a}}$
            why: The roots are $\pm @{a}$, so plain powers solve it.
        steps:
          - title: Substitute a power into each equation
            text: |
              Since $x^2y''$ gives $r^2 - r$, a term $xy'$ leaves no term in $r$ at all. A term $-@{2 * a - 1}xy'$ leaves $-@{2 * a}r$.
          - title: Solve the two with no middle term
            text: |
              From $r^2 = @{a^2}$ come the powers $x^{\pm @{a}}$. From $r^2 = -@{a^2}$ comes $x^{@{a}i} = e^{@{a}i\ln x}$, whose imaginary part is $\sin(@{a}\ln x)$.
          - title: Complete the square in the other two
            text: |
              They are $(r - @{a})^2 = 0$ and $(r - @{a})^2 = -1$. Both give the factor $x^@{a}$, times $\ln x$ for the repeated root and $\sin(\ln x)$ for the complex pair.
        takeaway: Cauchy-Euler solutions are the constant-coefficient ones with $\ln x$ in place of $t$.
      - id: larger-indicial-root
        title: The leading power near a singular point
        skill: 6
        variants:
          - {a: 2, b: 3, c: 6}
          - {a: 4, b: 8, c: 3}
          - {a: 2, b: -1, c: 5}
        let:
          R: (a - b + sqrt((a - b)^2 + 4 * a * c)) / (2 * a)
          S: (a - b) / a - R
        prompt: |
          Find the larger root of the indicial equation at $x = 0$.
          $$\begin{aligned} &x^2(@{a} + x)y'' @{term(b, "xe^xy'")} \\ &+ (x^2 - @{c})y = 0 \end{aligned}$$
        number:
          answer: R
          slips:
            - value: (-b + sqrt(b^2 + 4 * a * c)) / (2 * a)
              why: That uses $r^2$ for the second derivative, in place of $r(r - 1)$.
            - value: (1 - b + sqrt((1 - b)^2 + 4 * c)) / 2
              why: That ignores the factor $@{a} + x$, which is @{a} at the origin.
        verify: 'E = ode(f(t, y) = [y[2], y[2] - (b*exp(exp(t))*y[2] + (exp(2*t) - c)*y[1])/(a + exp(t))], -22, [1, 1], -14); near(answer, E[2]/E[1], 1e-4)'
        steps:
          - title: Find what each coefficient looks like near the origin
            text: |
              As $x \to 0$, the factor $@{a} + x$ approaches @{a}, the exponential approaches 1, and $x^2 - @{c}$ approaches $-@{c}$.
              $$@{a}x^2y'' @{term(b, "xy'")} - @{c}y \approx 0$$
          - title: Substitute the leading power
            text: |
              The parts that we dropped affect only higher powers. With $y = x^r$,
              $$@{a}r(r - 1) @{term(b, "r")} - @{c} = 0$$
          - title: Solve the quadratic
            text: |
              Expanded, it is $@{poly([a, b - a, -c], "r")} = 0$. Its roots are $@{S}$ and $@{R}$.
        takeaway: The indicial equation belongs to the Cauchy-Euler equation that an equation resembles near its singular point.
      - id: first-zero-in-logarithm
        title: The next zero of a stretched wave
        skill: 5
        kind: chain
        variants:
          - {a: 1, b: 2}
          - {a: 2, b: 3}
          - {a: 3, b: 4}
        let:
          U: pi - atan(b / a)
        prompt: |
          The solution of this equation has $y(1) = 1$ and $y'(1) = 0$. Find the least $x > 1$ at which it is zero.
          $$x^2y'' + @{2 * a + 1}xy' + @{a^2 + b^2}y = 0$$
        number:
          answer: exp(U / b)
          decimals: 2
          slips:
            - value: exp(pi / (2 * b))
              why: That keeps only the cosine. A sine term is needed to cancel the starting slope of the power in front.
            - value: U / b
              why: That is the value of $\ln x$ at the zero.
        verify: 'F(t, y) = [y[2], -((2*a + 1)*t*y[2] + (a^2 + b^2)*y[1])/t^2]; answer > 1 and abs(ode(F, 1, [1, 0], answer)[1]) < 1e-6 and ode(F, 1, [1, 0], answer)[2] < 0'
        steps:
          - title: Find the exponents
            text: |
              Trying $x^r$ gives $r^2 + @{2 * a}r + @{a^2 + b^2} = 0$, so $r = -@{a} \pm @{b}i$. With $\theta = @{b}\ln x$,
              $$y = x^{-@{a}}(A\cos\theta + B\sin\theta)$$
          - title: Fit the constants
            text: |
              At $x = 1$ the angle is 0, so $A = 1$. The slope there is $-@{a} + @{b}B$, which is zero if $B = @{frac(a, b)}$.
          - title: Find the first angle at which the wave vanishes
            text: |
              We need $\tan\theta = @{frac(-b, a)}$. The least positive solution is in the second quadrant.
              $$\theta \approx \pi - @{fix(atan(b / a), 4)} \approx @{fix(U, 4)}$$
          - title: Undo the logarithm
            text: |
              The angle is $@{b}\ln x$, so
              $$x \approx e^{@{fix(U, 4)}/@{b}} \approx @{fix(exp(U / b), 2)}$$
        takeaway: Complex exponents make a solution oscillate in $\ln x$, so its zeros spread out geometrically.
      - id: frobenius-third-term
        title: Going past the leading power
        skill: 6
        kind: chain
        variants:
          - {m: 1, k: 3}
          - {m: 3, k: 7}
          - {m: 5, k: 21}
        let:
          b: 2 - m
          A: -k / (m + 2)
          B: k^2 / (2 * (m + 2) * (m + 4))
        prompt: |
          For $x > 0$, this equation has a solution $x^r(1 + a_1x + a_2x^2 + \cdots)$ in which $r$ is **not** an integer. Find $a_2$.
          $$2xy'' @{term(b, "y'")} + @{k}y = 0$$
        number:
          answer: B
          slips:
            - value: k^2 / (2 * (2 - m) * (4 - m))
              why: That leaves $r$ out of the recurrence, which gives the other solution's coefficient.
            - value: -k / (2 * (m + 4))
              why: That is only the ratio $a_2/a_1$, and $a_1$ is not 1.
        verify: 'L(s) = 2*slope(f(t) = t^s, 1, 2) + (2 - m)*slope(g(t) = t^s, 1); R = root(L, 0.2, 4); near(answer*L(R + 2)*L(R + 1), k^2, 1e-3)'
        steps:
          - title: See what the derivative terms do to one power
            text: |
              Together, they turn $x^s$ into $s(2s - @{m})x^{s - 1}$. Nothing can cancel this for the lowest power, so $r(2r - @{m}) = 0$, and we want $r = @{frac(m, 2)}$.
          - title: Find the recurrence for that exponent
            text: |
              For $s = n + @{frac(m, 2)}$, the factor is $n(2n + @{m})$. It must cancel @{k} times the coefficient before.
              $$a_n = -\frac{@{k}a_{n-1}}{n(2n + @{m})}$$
          - title: Run it twice
            text: |
              From $a_0 = 1$ we get $a_1 = @{A}$.
              $$a_2 = -\frac{@{k}(@{A})}{2 \times @{m + 4}} = @{B}$$
        takeaway: The exponent enters the recurrence, so each indicial root has its own coefficients.
