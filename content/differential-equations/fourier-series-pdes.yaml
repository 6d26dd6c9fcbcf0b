skills:
  - Find the eigenvalues of a boundary value problem
  - Find and use the Fourier series of a periodic function
  - Separate a partial differential equation into ordinary ones
  - Solve the heat equation in a rod with fixed end temperatures
  - Find the modes and motion of a vibrating string
  - Solve Laplace's equation on a rectangle
lessons:
  - id: eigenvalues-and-fourier-series
    title: Boundary Values and Fourier Series
    cards:
      - title: Only certain waves fit
        text: |
          With zero conditions at both ends of an interval, $y'' + \lambda y = 0$ usually has only the solution $y = 0$. A value of $\lambda$ that allows another is an **eigenvalue**.

          For $\lambda = \mu^2 > 0$, the solutions are $A\cos\mu x + B\sin\mu x$. Suppose $y(0) = y(1) = 0$. The left end gives $A = 0$, and the right end needs $\sin\mu = 0$. So $\lambda = n^2\pi^2$, for $n = 1, 2, \ldots$

          Check $\lambda = 0$ and $\lambda < 0$ separately. Here they give lines and exponentials, which cannot vanish twice.
      - title: A periodic function is a sum of waves
        text: |
          A function of period $2L$ has a **Fourier series**. It is the function's average value, plus terms $a_n\cos(n\pi x/L)$ and $b_n\sin(n\pi x/L)$.
          $$b_n = \frac{1}{L}\int_{-L}^{L} f(x)\sin\frac{n\pi x}{L}\,dx$$
          For $a_n$, use the cosine. An odd function has only sines, and an even one has none. In either case, integrate from 0 to $L$ and double.

          The square wave that is $-1$ on $(-\pi, 0)$ and 1 on $(0, \pi)$ has $b_n = 4/(n\pi)$ for odd $n$. For a piecewise smooth function, the series converges to $f$ where $f$ is continuous, and to the midpoint of each jump.
        figures:
          - alt: A sum of three sine waves ripples around a square wave, and passes through the middle of each jump.
            plot: |
              x -3.3..3.3 "x" bare
              y -1.5..1.5 "f" bare
              axes height=120 nogrid
              line -pi,-1 0,-1 gray
              line 0,1 pi,1 gray
              fn 4/pi*(sin(x) + sin(3*x)/3 + sin(5*x)/5) on=-pi..pi blue
    problems:
      - id: series-at-a-jump
        title: The sum of a series far from home
        skill: 2
        variants:
          - {L: 2, k: 3, m: 3}
          - {L: 3, k: 2, m: 5}
          - {L: 4, k: 5, m: 3}
        prompt: |
          A function has period @{2 * L}, and $f(x) = x^2 + @{k}x$ for $-@{L} < x \le @{L}$. To what value does its Fourier series converge at $x = @{m * L}$?
        number:
          answer: L^2
          slips:
            - value: L^2 + k * L
              why: That is the value of the function, but it jumps there, and the series takes the midpoint.
            - value: (m * L)^2 + k * m * L
              why: That uses the formula outside the interval on which it holds.
        verify: 'F(u) = u^2 + k*u; c(n) = integrate(g(u) = F(u)*cos(n*pi*u/L), -L, L)/L; near(answer, c(0)/2 + sumOf(h(n) = c(n)*cos(n*pi*m), 1, 20), 0.03)'
        steps:
          - title: Move the point back by whole periods
            text: |
              The series repeats every @{2 * L} units, so its sum at @{m * L} is the same as at $x = @{L}$.
          - title: Find the function's limit from each side
            text: |
              From the left, it is $@{L^2} + @{k * L} = @{L^2 + k * L}$. On the right a new period starts, as at $x = -@{L}$, so the limit is $@{L^2} - @{k * L} = @{L^2 - k * L}$.
          - title: Take the middle of the jump
            text: |
              No coefficients are needed.
              $$\frac{@{L^2 + k * L} @{signed(L^2 - k * L)}}{2} = @{L^2}$$
        takeaway: A smooth formula can still jump where its periodic copies meet, and the series splits that jump.
      - id: one-free-end
        title: Eigenvalues with one level end
        skill: 1
        variants:
          - {d: 2, n: 3}
          - {d: 4, n: 2}
          - {d: 6, n: 3}
        let:
          M: (2 * n - 1) * d / 2
        prompt: |
          Find the @{n == 2 ? "second" : "third"} smallest eigenvalue $\lambda$ of $y'' + \lambda y = 0$, with $y(0) = 0$ and $y'(\pi/@{d}) = 0$.
        number:
          answer: M^2
          slips:
            - value: (n * d)^2
              why: That makes the value zero at the right end. It is the slope that must vanish there.
            - value: M
              why: That is the frequency of the sine. The eigenvalue is its square.
            - value: (M + d)^2
              why: That skips the lowest mode, which is a single quarter of a wave.
        verify: 'near(ode(f(t, y) = cos(y)^2 + answer*sin(y)^2, 0, 0, pi/d), (n - 0.5)*pi, 1e-3)'
        steps:
          - title: Use the left end to choose the solution
            text: |
              For $\lambda \le 0$, it leaves a multiple of $x$ or of a hyperbolic sine, and neither ever levels off. So $\lambda = \mu^2 > 0$ and $y = \sin\mu x$.
          - title: Apply the condition at the right end
            text: |
              The slope is $\mu\cos\mu x$, so the angle there must be an odd multiple of $\pi/2$.
              $$\mu = @{d / 2},\ @{3 * d / 2},\ @{5 * d / 2},\ \ldots$$
          - title: Count along the list and square
            text: |
              We need $\mu = @{M}$, so $\lambda = @{M}^2 = @{M^2}$.
        takeaway: One fixed end and one level end admit an odd number of quarter waves.
      - id: sawtooth-coefficient
        title: One harmonic of a sawtooth
        skill: 2
        variants:
          - {L: 3, k: 2, n: 2}
          - {L: 2, k: 4, n: 3}
          - {L: 5, k: 3, n: 4}
        let:
          B: 2 * k * L * (-1)^(n + 1) / (n * pi)
        prompt: |
          A function has period @{2 * L}, and $f(x) = @{k}x$ for $-@{L} < x < @{L}$. Find the coefficient of $\sin(@{n}\pi x/@{L})$ in its Fourier series.
        figures:
          - alt: A sawtooth rises through the origin, and drops suddenly at x = −@{L} and x = @{L}.
            plot: |
              x @{-2 * L}..@{2 * L} "x" ticks=@{-L},@{L}
              y @{-1.25 * k * L}..@{1.25 * k * L} "f" ticks=@{k * L}
              axes height=120 nogrid
              line @{-2 * L},0 @{-L},@{k * L} blue
              line @{-L},@{-k * L} @{L},@{k * L} blue
              line @{L},@{-k * L} @{2 * L},0 blue
        number:
          answer: B
          decimals: 2
          slips:
            - value: B / 2
              why: That integrates over half of the period without doubling.
            - value: -B
              why: That loses a sign, either in integrating the sine or in $\cos @{n}\pi$.
        verify: 'near(answer, argmin(E(b) = sumOf(g(j) = (k*L*(j - 0.5)/60 - b*sin(n*pi*(j - 0.5)/60))^2, 1, 60), -5, 5), 5e-3)'
        steps:
          - title: Use the symmetry of the integrand
            text: |
              The product of two odd functions is even, so double the right half. With $\mu = @{n}\pi/@{L}$,
              $$b = \frac{2}{@{L}}\int_0^{@{L}} @{k}x\sin\mu x\,dx$$
          - title: Integrate by parts
            text: |
              An antiderivative of $x\sin\mu x$ is
              $$-\frac{x\cos\mu x}{\mu} + \frac{\sin\mu x}{\mu^2}$$
          - title: Evaluate at the ends
            text: |
              The sine vanishes at both. At $x = @{L}$ the cosine is $@{(-1)^n}$, so $b = @{-2 * k * (-1)^n}/\mu$.
              $$b = \frac{@{-2 * k * L * (-1)^n}}{@{n}\pi} \approx @{fix(B, 2)}$$
        takeaway: A jump in a periodic function makes its coefficients fall off only like $1/n$.
      - id: eigenvalue-with-drift
        title: An eigenvalue with a first derivative
        skill: 1
        kind: chain
        variants:
          - {a: 3, d: 2}
          - {a: 2, d: 4}
          - {a: 5, d: 3}
        prompt: |
          Find the least $\lambda$ for which this equation has a nonzero solution with $y(0) = y(\pi/@{d}) = 0$.
          $$y'' + @{2 * a}y' + \lambda y = 0$$
        number:
          answer: a^2 + d^2
          slips:
            - value: d^2
              why: That ignores the term in $y'$, which slows the oscillation.
            - value: a^2
              why: That gives a repeated root, and $xe^{-@{a}x}$ never returns to zero.
        verify: 'near(ode(f(t, y) = cos(y)^2 + 2*a*sin(y)*cos(y) + answer*sin(y)^2, 0, 0, pi/d), pi, 1e-4)'
        steps:
          - title: Decide what kind of roots can give two zeros
            text: |
              The characteristic equation is $(r + @{a})^2 = @{a^2} - \lambda$. With real roots, a solution vanishes at most once. So we need $\lambda - @{a^2} = \mu^2 > 0$.
          - title: Apply both boundary conditions
            text: |
              The left end removes the cosine.
              $$y = e^{-@{a}x}\sin\mu x$$
              The exponential is never zero, so the right end needs $\mu\pi/@{d}$ to be a multiple of $\pi$.
          - title: Take the lowest mode
            text: |
              A single arch has $\mu = @{d}$.
              $$\lambda = @{a^2} + @{d}^2 = @{a^2 + d^2}$$
        takeaway: Boundary conditions fix the frequency of the oscillation, which need not be the square root of the eigenvalue.
      - id: harmonic-near-resonance
        title: A spring driven by a triangle wave
        skill: 2
        kind: chain
        variants:
          - {A: 9, n: 3, k: 9.5}
          - {A: 20, n: 5, k: 25.2}
          - {A: 12, n: 3, k: 8.6}
        let:
          C: -4 * A / (pi * n^2)
          G: round(k - n^2, 6)
        prompt: |
          The force $f$ has period $2\pi$, and $f(t) = @{A}|t|$ for $|t| \le \pi$. One solution of $y'' + @{k}y = f(t)$ also has period $2\pi$. Find the coefficient of $\cos @{n}t$ in the Fourier series of that **solution**.
        number:
          answer: C / G
          decimals: 2
          slips:
            - value: C
              why: That is the coefficient in the force, before the oscillator responds to it.
            - value: C / k
              why: That divides by the stiffness alone, leaving out the second derivative.
        verify: 'near(k*answer - n^2*answer, sumOf(g(j) = A*abs((j - 0.5)*pi/300)*cos(n*(j - 0.5)*pi/300), -299, 300)/300, 1e-3)'
        steps:
          - title: Set up that harmonic of the force
            text: |
              The force is even, so it has no sine terms.
              $$a_@{n} = \frac{2}{\pi}\int_0^{\pi} @{A}t\cos @{n}t\,dt$$
          - title: Evaluate the integral
            text: |
              Integrating $t\cos @{n}t$ by parts gives a sine term that vanishes at both ends, plus $(\cos @{n}t)/@{n^2}$. The cosine runs from 1 to $-1$.
              $$a_@{n} = -\frac{@{4 * A}}{@{n^2}\pi} \approx @{fix(C, 4)}$$
          - title: Find the response to it
            text: |
              The equation is linear, so each harmonic acts alone. Substituting $c\cos @{n}t$ gives $(@{k} - @{n^2})c = a_@{n}$.
              $$c \approx \frac{@{fix(C, 4)}}{@{G}} \approx @{fix(C / G, 2)}$$
        takeaway: An oscillator magnifies any harmonic of a periodic force that lies close to its natural frequency.
  - id: separation-and-heat
    title: Separating Variables and Heat Flow
    cards:
      - title: Try a product
        text: |
          In a partial differential equation, subscripts mark derivatives. Try $u = X(x)T(t)$, and divide so that each side holds only one variable. Since $x$ and $t$ vary independently, both sides must equal one constant, written $-\lambda$.

          For the **heat equation** $u_t = ku_{xx}$, we get $XT' = kX''T$, so
          $$\frac{T'}{kT} = \frac{X''}{X} = -\lambda$$
          This leaves two ordinary equations, $X'' + \lambda X = 0$ and $T' = -k\lambda T$.
      - title: Each sine fades at its own rate
        text: |
          In a rod of length $L$ with both ends at 0, the shapes that fit are $\sin\mu x$, with $\mu = n\pi/L$. Each fades by the factor
          $$e^{-k\mu^2t}$$
          Expand the starting temperature in these sines, and attach each one's factor. Narrow ripples vanish first.

          If the ends are held at other temperatures, the rod settles to the straight line between them. Subtract that line, and expand only what is left. With $k = 1$, $L = \pi$, ends held at 0 and $\pi$, and the start $x + \sin 2x$, the solution is $x + e^{-4t}\sin 2x$.
    problems:
      - id: equation-left-for-time
        title: What separation leaves behind
        skill: 3
        variants:
          - {k: 4}
          - {k: 9}
        prompt: |
          Put $u = X(x)T(t)$ into each equation, where $X'' = -\lambda X$. Match it to the equation that $T$ must obey.
        match:
          - left: $u_{tt} = @{k}u_{xx}$
            right: $T'' + @{k}\lambda T = 0$
            why: The right side becomes $-@{k}\lambda T$, and changes sign as it crosses over.
          - left: $u_{tt} + @{k}u_{xx} = 0$
            right: $T'' - @{k}\lambda T = 0$
            why: The term $-@{k}\lambda T$ is already on the left, so it keeps its sign.
          - left: $u_{tt} = @{k}u_{xxt}$
            right: $T'' + @{k}\lambda T' = 0$
            why: The mixed derivative is $X''T'$.
          - left: $u_{tt} = u_{xx} - @{k}u$
            right: $T'' + (\lambda + @{k})T = 0$
            why: A term with no derivative in $x$ gains no factor of $\lambda$.
        steps:
          - title: Let each derivative act on its own factor
            text: |
              The other factor is a constant for that purpose. So $u_{tt} = XT''$, $u_{xx} = X''T$ and $u_{xxt} = X''T'$.
          - title: Remove the function of position
            text: |
              Replacing $X''$ by $-\lambda X$ gives every term a factor $X$, which cancels. So $u_{xx}$ leaves $-\lambda T$, while $u_{xxt}$ leaves $-\lambda T'$ and $u$ leaves $T$.
          - title: Bring every term to the left
            text: |
              Terms that were on the right become positive, as in
              $$T'' + \lambda T + @{k}T = 0$$
              Only $u_{tt} + @{k}u_{xx} = 0$ keeps the minus sign.
        takeaway: On a separated solution, two derivatives in space act as multiplication by a constant.
      - id: which-equation-separates
        title: The equation that separates
        skill: 3
        variants:
          - {k: 2}
          - {k: 3}
        prompt: |
          In which equation does the substitution $u = X(x)T(t)$ separate the variables?
        choice:
          right: $u_t = u_{xx} + (x + @{k}t)u$
          wrong:
            - text: $u_t = u_{xx} + @{k}xtu$
              why: Dividing by $XT$ leaves the added term $@{k}xt$, which belongs to neither side.
            - text: $u_t = (x + @{k}t)u_{xx} + u$
              why: The sum multiplies $X''/X$, and cannot be split into one factor for each variable.
            - text: $u_t = u_{xx} + (x + @{k}t)u_x$
              why: Dividing by $XT$ leaves $@{k}tX'/X$, which mixes the variables.
        steps:
          - title: Substitute the product and divide by it
            text: |
              Then $u_t$ becomes $T'/T$, while $u_x$ and $u_{xx}$ become $X'/X$ and $X''/X$. A plain $u$ becomes 1.
          - title: Look for terms that still hold both variables
            text: |
              The products $xt$, $tX''/X$ and $tX'/X$ each do, and no common factor can be divided out to repair them.
          - title: Sort the terms of the remaining equation
            text: |
              An added sum can simply be shared between the sides.
              $$\frac{T'}{T} - @{k}t = \frac{X''}{X} + x$$
        takeaway: Whether an equation separates shows only after you divide by the product.
      - id: time-factor-with-loss
        title: A rod that also leaks heat
        skill: 3
        kind: chain
        variants:
          - {k: 2, h: 3, n: 2}
          - {k: 3, h: 5, n: 3}
          - {k: 4, h: 2, n: 2}
        prompt: |
          This equation has a solution $u = T(t)\sin @{n}x$ with $T(0) = 1$. What is $T(t)$?
          $$u_t = @{2 * k}t\,u_{xx} - @{h}u$$
        choice:
          show: '$e^{@{poly([it[1], it[2], 0], "t")}}$'
          right: {value: '[-k*n^2, -h]'}
          wrong:
            - value: '[-2*k*n^2, -h]'
              why: That multiplies the rate by $t$. A rate that varies must be integrated.
            - value: '[-k*n, -h]'
              why: That brings out the factor @{n} only once in differentiating the sine twice.
            - value: '[k*n^2, -h]'
              why: That loses the minus sign in the second derivative of the sine.
        verify: 'c = slope(g(u) = sin(n*u), 0.3, 2)/sin(n*0.3); near(exp(0.04*answer[1] + 0.2*answer[2]), ode(f(t, y) = (2*k*t*c - h)*y, 0, 1, 0.2), 1e-3)'
        steps:
          - title: Substitute the product
            text: |
              Two derivatives in $x$ multiply the sine by $-@{n^2}$. Every term then has the factor $\sin @{n}x$, which cancels.
              $$T' = -@{2 * k * n^2}t\,T - @{h}T$$
          - title: Separate the ordinary equation
            text: |
              The relative rate of decay grows with time.
              $$\frac{T'}{T} = -@{2 * k * n^2}t - @{h}$$
          - title: Integrate from the start
            text: |
              Since $\ln T$ starts at 0, no constant is added.
              $$\ln T = -@{k * n^2}t^2 - @{h}t$$
        takeaway: Once the shape in space is known, what is left is an ordinary equation in time.
      - id: two-fading-modes
        title: Two ripples in a cooling rod
        skill: 4
        variants:
          - {k: 0.5, t: 0.2, A: 40, B: 20}
          - {k: 0.1, t: 2, A: 60, B: 30}
          - {k: 0.25, t: 0.2, A: 50, B: 10}
        let:
          s: round(k * t, 6)
          U: A * exp(-s) - B * exp(-9 * s)
        prompt: |
          A rod $0 \le x \le \pi$ obeys $u_t = @{k}u_{xx}$, with both ends held at 0. Find the temperature of its midpoint at $t = @{t}$, if
          $$u(x, 0) = @{A}\sin x + @{B}\sin 3x$$
        number:
          answer: U
          decimals: 1
          slips:
            - value: (A - B) * exp(-s)
              why: That lets both terms fade at the rate of the wider one.
            - value: A * exp(-s) - B * exp(-3 * s)
              why: That makes the narrow ripple fade 3 times as fast. The factor is squared.
        verify: 'near(answer, integrate(f(z) = exp(-z^2)*(A*sin(pi/2 + 2*z*sqrt(k*t)) + B*sin(3*(pi/2 + 2*z*sqrt(k*t)))), -6, 6)/sqrt(pi), 1e-5)'
        steps:
          - title: Give each sine its own rate of decay
            text: |
              Both already vanish at the ends. The term $\sin nx$ fades at the rate $@{k}n^2$, so the rates are @{k} and @{round(9 * k, 6)}.
          - title: Evaluate the shapes at the midpoint
            text: |
              At $x = \pi/2$, we have $\sin x = 1$ but $\sin 3x = -1$. So the narrow ripple makes a dip there.
          - title: Add the faded terms
            text: |
              Each exponent is a rate times @{t}.
              $$@{A}e^{-@{s}} - @{B}e^{-@{round(9 * s, 6)}} \approx @{fix(U, 1)}$$
              The midpoint has warmed from @{A - B}, because the dip fills in quickly.
        takeaway: A ripple with three times as many arches fades nine times as fast.
      - id: ends-at-two-temperatures
        title: A rod between two temperatures
        skill: 4
        kind: chain
        variants:
          - {P: 20, Q: 80, n: 2}
          - {P: 10, Q: 100, n: 4}
          - {P: 30, Q: 70, n: 3}
        let:
          D: Q - P
          B: 2 * D * (-1)^n / (n * pi)
        prompt: |
          A rod $0 \le x \le 1$ obeys $u_t = u_{xx}$, and starts at @{P} °C throughout. Its left end is held at @{P} °C and its right end at @{Q} °C. With $v(x)$ for the steady state, find $b_@{n}$ in
          $$u = v + \sum b_ne^{-n^2\pi^2t}\sin n\pi x$$
        number:
          answer: B
          decimals: 2
          slips:
            - value: 2 * P * (1 - (-1)^n) / (n * pi)
              why: That expands the starting temperature itself, without subtracting the steady state.
            - value: -B
              why: That expands the steady state minus the start. The series must equal the start minus the steady state.
        verify: 'abs(integrate(f(s) = (P*(1 - s) + Q*s + answer*sin(n*pi*s) - P)*sin(n*pi*s), 0, 1)) < 1e-6'
        steps:
          - title: Find the steady state
            text: |
              With no change in time, $v'' = 0$. So $v$ is the straight line between the end temperatures.
              $$v = @{P} + @{D}x$$
          - title: Find what the series must supply at the start
            text: |
              At $t = 0$ it equals $@{P} - v$, which is $-@{D}x$.
              $$b_@{n} = -@{2 * D}\int_0^1 x\sin @{n}\pi x\,dx$$
          - title: Work out the coefficient
            text: |
              By parts, the integral is $-\cos(@{n}\pi)/(@{n}\pi)$, and this cosine is $@{(-1)^n}$.
              $$b_@{n} = \frac{@{2 * D * (-1)^n}}{@{n}\pi} \approx @{fix(B, 2)}$$
        takeaway: Subtract the steady state first, so that what remains is zero at both ends and can be built from sines.
      - id: time-for-center-to-cool
        title: How long the middle stays warm
        skill: 4
        kind: chain
        variants:
          - {L: 20, k: 1.1, U: 100, G: 10}
          - {L: 30, k: 0.9, U: 80, G: 5}
          - {L: 10, k: 0.2, U: 60, G: 12}
        let:
          B: 4 * U / pi
          R: k * pi^2 / L^2
        prompt: |
          A @{L} cm rod with insulated sides starts at @{U} °C throughout. Its ends are then held at 0 °C, and $u_t = @{k}u_{xx}$, in centimeters and seconds. Using only the slowest mode, find when its midpoint reaches @{G} °C.
        number:
          answer: log(B / G) / R
          decimals: 0
          unit: s
          slips:
            - value: log(U / G) / R
              why: That starts the slowest mode at @{U}. Its Fourier coefficient is larger, by the factor $4/\pi$.
            - value: log(B / G) / (4 * R)
              why: That fits a whole wave into the rod. The slowest mode is half of one.
        verify: 's = sqrt(2*k*answer); near(G, U*sumOf(f(j) = (-1)^j*(normalCdf((j + 0.5)*L/s) - normalCdf((j - 0.5)*L/s)), -6, 6), 1e-3)'
        steps:
          - title: Find how much of the slowest mode is present
            text: |
              It is the single arch $\sin(\pi x/@{L})$, whose integral along the rod is $@{2 * L}/\pi$.
              $$b_1 = \frac{2}{@{L}} \cdot @{U} \cdot \frac{@{2 * L}}{\pi} \approx @{fix(B, 2)}$$
          - title: Find its rate of decay
            text: |
              Per second, the rate is
              $$@{k}\left(\frac{\pi}{@{L}}\right)^2 \approx @{sig(R, 4)}$$
          - title: Solve for the time at the midpoint
            text: |
              The sine is 1 there, so the coefficient itself must fade to @{G}.
              $$t \approx \frac{\ln(@{fix(B, 2)}/@{G})}{@{sig(R, 4)}} \approx @{fix(log(B / G) / R, 0)}\ \text{s}$$
              The next mode present fades nine times as fast, so it is negligible by then.
        takeaway: After a short while only the slowest mode matters, but it starts from its Fourier coefficient.
  - id: strings-and-plates
    title: Strings and Steady Plates
    cards:
      - title: Each mode of a string oscillates
        text: |
          A string fixed at $x = 0$ and $x = L$ obeys the **wave equation** $u_{tt} = c^2u_{xx}$. Its modes are $\sin(n\pi x/L)$, with $n$ arches. Each is multiplied by
          $$A_n\cos\omega_nt + B_n\sin\omega_nt$$
          Here $\omega_n = n\pi c/L$, which is $nc/(2L)$ cycles per second. The starting shape has the sine coefficients $A_n$, and the starting velocity has $\omega_nB_n$.

          With $L = \pi$ and $c = 5$, a string released from rest in the shape $\sin 2x$ moves as $\sin 2x\cos 10t$.
      - title: A standing wave is two traveling ones
        text: |
          Each product $\sin\mu x\cos\mu ct$ is the average of $\sin\mu(x - ct)$ and $\sin\mu(x + ct)$. Adding up the modes, a string released from rest moves as
          $$u = \frac{F(x - ct) + F(x + ct)}{2}$$
          Here $F$ is the sum of the sine series. It is the starting shape, extended to be **odd** with period $2L$.

          If $L = 5$, for example, then $F(-1) = -F(1)$ and $F(7) = F(-3) = -F(3)$.
      - title: Waves one way, exponentials the other
        text: |
          A plate's steady temperature obeys **Laplace's equation**, $u_{xx} + u_{yy} = 0$. Separating variables gives opposite signs in the two directions.

          Between two opposite edges held at 0, use $\sin\mu x$. Its partner solves $Y'' = \mu^2Y$. The choice that vanishes on a third edge is $\sinh\mu d$, where $d$ is the distance from that edge and $\sinh z = (e^z - e^{-z})/2$.

          On $0 \le x \le \pi$, $0 \le y \le 1$, with $\sin x$ along the top and 0 elsewhere,
          $$u = \sin x\,\frac{\sinh y}{\sinh 1}$$
          Solutions for different edges can be added.
    problems:
      - id: frequency-of-pictured-mode
        title: The pitch of a standing wave
        skill: 5
        variants:
          - {L: 0.6, c: 120, n: 3}
          - {L: 0.8, c: 200, n: 4}
          - {L: 1.5, c: 90, n: 5}
        prompt: |
          A string @{L} m long is fixed at both ends, and obeys $u_{tt} = @{commas(c^2)}\,u_{xx}$, in meters and seconds. It vibrates in the mode that has @{n - 1} motionless points **between** the ends. Find its frequency in cycles per second.
        figures:
          - alt: A string between two fixed ends forms @{n} arches, alternately above and below its resting line.
            plot: |
              x -0.05..1.05 hidden
              y -1.3..1.3 hidden
              axes height=80 nogrid
              fn sin(@{n}*pi*x) on=0..1 blue
              fn -sin(@{n}*pi*x) on=0..1 gray dashed
              point 0,0
              point 1,0
        number:
          answer: round(n * c / (2 * L), 6)
          unit: Hz
          slips:
            - value: (n - 1) * c / (2 * L)
              why: That numbers the mode by its motionless points. It has one more arch than that.
            - value: n * c / L
              why: That treats each arch as a whole wavelength. It is half of one.
        verify: 'near((2*pi*answer)^2*sin(n*pi*0.07/L), -c^2*slope(f(s) = sin(n*pi*s/L), 0.07, 2), 1e-3)'
        steps:
          - title: Write the shape of the mode
            text: |
              The motionless points divide the string into @{n} arches, so the shape is $\sin\mu x$ with $\mu = @{n}\pi/@{L}$.
          - title: Find how it oscillates in time
            text: |
              Substituting $T(t)\sin\mu x$ gives $T'' = -@{commas(c^2)}\mu^2T$. So the angular frequency is $@{c}\mu$.
          - title: Convert radians to cycles
            text: |
              Dividing by $2\pi$ cancels the $\pi$ in $\mu$.
              $$\frac{@{c} \times @{n}}{2 \times @{L}} = @{round(n * c / (2 * L), 6)}\ \text{Hz}$$
        takeaway: A string's frequency is proportional to the number of arches in its mode.
      - id: struck-string
        title: A string that starts flat
        skill: 5
        variants:
          - {c: 2, n: 3, B: 4}
          - {c: 3, n: 2, B: 5}
          - {c: 5, n: 4, B: 2}
        let:
          w: c * n
        prompt: |
          A string fixed at $x = 0$ and $x = \pi$ obeys $u_{tt} = @{c^2}u_{xx}$. It starts flat, with the velocity $u_t = @{B * w}\sin @{n}x$. What is $u(x, t)$?
        choice:
          show: '$@{frac(it[1])}\sin @{n}x\,\sin @{it[2]}t$'
          right: {value: '[B, w]'}
          wrong:
            - value: '[B*w, w]'
              why: That uses the velocity's amplitude for the displacement, without dividing by the frequency.
            - value: '[B*n, c]'
              why: That uses the frequency of the lowest mode, but this shape has @{n} arches.
            - value: '[B/c, c*w]'
              why: That takes @{c^2} as the wave speed. It is the square of the speed.
        verify: 'near(answer[1]*sin(0.2*answer[2]), integrate(f(s) = B*c*n*sin(n*s), pi/(2*n) - 0.2*c, pi/(2*n) + 0.2*c)/(2*c))'
        steps:
          - title: Find the frequency of the mode that is excited
            text: |
              Only $\sin @{n}x$ appears in the data, so put $u = T(t)\sin @{n}x$.
              $$T'' = -@{c^2} \cdot @{n^2}\,T$$
              The angular frequency is @{w}.
          - title: Use the starting shape
            text: |
              The string is flat at $t = 0$, which rules out the cosine. So $T = B\sin @{w}t$.
          - title: Use the starting velocity
            text: |
              Differentiating brings out the frequency, so $@{w}B = @{B * w}$ and $B = @{B}$.
        takeaway: A mode's starting velocity is divided by its frequency to give its amplitude.
      - id: plate-with-warm-base
        title: A plate warmed along one edge
        skill: 6
        kind: chain
        variants:
          - {a: 4, b: 3, Y: 1, U: 50}
          - {a: 6, b: 3, Y: 2, U: 80}
          - {a: 8, b: 4, Y: 1, U: 60}
        let:
          P: sinh(pi * (b - Y) / a)
          Q: sinh(pi * b / a)
        prompt: |
          A plate $0 \le x \le @{a}$, $0 \le y \le @{b}$ obeys $u_{xx} + u_{yy} = 0$. Along the edge $y = 0$, its temperature is $@{U}\sin(\pi x/@{a})$. The other three edges are at 0. Find the temperature at $P(@{a / 2}, @{Y})$.
        figures:
          - alt: A rectangle has a warm bottom edge and three edges at 0. The point P is halfway across, at height @{Y} out of @{b}.
            diagram: |
              height 140
              rect 0,0 @{a},@{b} "warm" "0" "0" "0" blue fill
              line 0,0 @{a},0 orange thick
              point @{a / 2},@{Y} "P" right
        number:
          answer: U * P / Q
          decimals: 1
          slips:
            - value: U * sinh(pi * Y / a) / Q
              why: That uses $\sinh\mu y$, which vanishes on the warm edge instead of the opposite one.
            - value: U * (b - Y) / b
              why: That lets the temperature fall linearly, ignoring the heat lost through the sides.
        verify: 'F(t, y) = [y[2], (pi/a)^2*y[1]]; near(answer/U, ode(F, b, [0, 1], Y)[1]/ode(F, b, [0, 1], 0)[1], 1e-5)'
        steps:
          - title: Separate with the shape of the warm edge
            text: |
              Put $u = Y(y)\sin\mu x$, with $\mu = \pi/@{a}$. This is zero on both sides, and Laplace's equation leaves $Y'' = \mu^2Y$.
          - title: Fit the bottom and top edges
            text: |
              We need $Y(@{b}) = 0$, so measure the hyperbolic sine from the top. Then scale it to be @{U} at $y = 0$.
              $$Y = @{U}\,\frac{\sinh(\mu(@{b} - y))}{\sinh(@{b}\mu)}$$
          - title: Evaluate at the point
            text: |
              Halfway across, the sine is 1, and the distance from the top is @{b - Y}.
              $$u \approx @{U} \times \frac{@{fix(P, 4)}}{@{fix(Q, 4)}} \approx @{fix(U * P / Q, 1)}$$
        takeaway: Measure the hyperbolic sine from the cold edge that faces the warm one.
      - id: center-of-square
        title: The center of a square plate
        skill: 6
        kind: chain
        variants:
          - {H: 100, C: 20}
          - {H: 90, C: 10}
          - {H: 150, C: 30}
        prompt: |
          A square plate obeys Laplace's equation. One edge is held at @{H} °C, and the other three at @{C} °C. Find the exact steady temperature at its center.
        figures:
          - alt: A square has its top edge at @{H} °C and its other edges at @{C} °C. A dot marks the center.
            diagram: |
              height 140
              rect 0,0 4,4 "@{C} °C" "@{C} °C" "@{H} °C" "@{C} °C" blue fill
              line 0,4 4,4 orange thick
              point 2,2
        number:
          answer: C + (H - C) / 4
          unit: °C
          slips:
            - value: (H + C) / 2
              why: That averages only the hot edge and the one opposite, but the two sides cool the center too.
            - value: C + H / 4
              why: That treats the hot edge as @{H} °C above the others. Its excess is only @{H - C} °C.
        verify: 'near(answer - C, sumOf(f(j) = 4*(H - C)/((2*j - 1)*pi)*sin((2*j - 1)*pi/2)*sinh((2*j - 1)*pi/2)/sinh((2*j - 1)*pi), 1, 10))'
        steps:
          - title: Reduce the problem to one nonzero edge
            text: |
              A constant solves Laplace's equation, so subtract @{C}. What is left is @{H - C} on one edge and 0 on the rest. Call its value at the center $w$.
          - title: Add four rotated copies
            text: |
              Turning the square does not move its center, so each copy has the value $w$ there. Their sum is @{H - C} on every edge, and so it is @{H - C} throughout.
              $$4w = @{H - C}$$
          - title: Restore the constant
            text: |
              Symmetry has summed the whole Fourier series for us.
              $$@{C} + \frac{@{H - C}}{4} = @{C + (H - C) / 4}$$
              The center is at @{C + (H - C) / 4} °C.
        takeaway: Each edge of a square contributes a quarter of its constant temperature to the center.
      - id: plucked-string-later
        title: A plucked string a moment later
        skill: 5
        kind: chain
        variants:
          - {L: 6, c: 2, X: 1, t: 1}
          - {L: 8, c: 3, X: 2, t: 1}
          - {L: 10, c: 2, X: 3, t: 3}
        let:
          p: c * t + X
          q: c * t - X
          P: p * (L - p)
          Q: q * (L - q)
        prompt: |
          A string fixed at $x = 0$ and $x = @{L}$ obeys $u_{tt} = @{c^2}u_{xx}$. It is released from rest in the shape $u = x(@{L} - x)$. Find the exact displacement at $x = @{X}$ when $t = @{t}$.
        number:
          answer: (P - Q) / 2
          slips:
            - value: (P - q * (L + q)) / 2
              why: That uses the parabola's formula at a negative $x$, where the odd extension is needed.
            - value: (P + Q) / 2
              why: That reflects the wave upright. A fixed end turns it over.
        verify: 'b(n) = 2/L*integrate(f(s) = s*(L - s)*sin(n*pi*s/L), 0, L); abs(answer - sumOf(g(n) = b(n)*sin(n*pi*X/L)*cos(n*pi*c*t/L), 1, 21)) < 0.02'
        steps:
          - title: Sum the modes as two traveling waves
            text: |
              The wave speed is @{c}, so each has moved @{c * t} units. With $F$ for the odd periodic extension of the starting shape,
              $$u = \frac{F(-@{q}) + F(@{p})}{2}$$
          - title: Evaluate the extension at both points
            text: |
              The point @{p} is on the string, so $F(@{p}) = @{P}$. The point $-@{q}$ is beyond the fixed end, where the shape is turned over.
              $$F(-@{q}) = -F(@{q}) = -@{Q}$$
          - title: Average the two
            text: |
              Each wave carries half of the starting shape.
              $$u = \frac{@{P} - @{Q}}{2} = @{(P - Q) / 2}$$
        takeaway: A fixed end reflects a wave upside down, which is what the odd extension records.
