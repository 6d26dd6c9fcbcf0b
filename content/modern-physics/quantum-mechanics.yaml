skills:
  - Normalize a wave function on a line
  - Find the chance that a particle lies in an interval
  - Put a wave function into the Schrödinger equation
  - Work with the energy levels of a particle in a box
  - Work with the evenly spaced levels of an oscillator
  - Estimate the chance of tunneling through a barrier
lessons:
  - id: wave-functions
    title: Wave Functions and Probability
    cards:
      - title: Square the wave to get a probability
        text: |
          A particle's state is a **wave function** $\psi(x)$, which may be negative or complex. Its squared magnitude is a probability per unit length, so the chance of finding the particle between $a$ and $b$ is an area.
          $$P = \int_a^b |\psi|^2\,dx$$
          In the plot, $\psi$ has opposite signs on the two sides, but each side holds half of the probability. Squared sines are integrated with
          $$\sin^2 u = \tfrac12(1 - \cos 2u)$$
        figures:
          - alt: A dashed wave has one positive and one negative lobe. Its square has two equal positive humps.
            plot: |
              x 0..2 "x (nm)" step=0.5
              y -1.2..1.2 "Value" bare
              axes height=120 legend
              fn sin(pi*x)^2 "|ψ|²" fill
              fn sin(pi*x) "ψ" dashed
      - title: The total must be one
        text: |
          The particle is certain to be somewhere, so the whole area under $|\psi|^2$ is 1. Choosing the constant in front to make it so is called **normalizing**.

          Suppose that $\psi = Ax$ from 0 to 1, and is zero elsewhere. Then
          $$\int_0^1 A^2x^2\,dx = \frac{A^2}{3}$$
          So $A = \sqrt3$. The chance of $x < 0.5$ is then $0.5^3 = 0.125$. For a complex value, $|a + ib|^2$ is $a^2 + b^2$, so a factor $e^{ikx}$ has no effect on it.
    problems:
      - id: stepped-wave-function
        title: A wave function with two levels
        skill: 2
        variants:
          - {p: 3, q: 1, a: 1, b: 4}
          - {p: 1, q: 2, a: 2, b: 5}
          - {p: 2, q: 3, a: 3, b: 4}
        let:
          S: p^2 * a
          T: q^2 * (b - a)
        prompt: |
          The plot shows an idealized wave function that has not been normalized. It is zero outside the part shown. What is the probability of finding the particle at $x > @{a}$ nm?
        figures:
          - alt: The wave function is @{p} from 0 to @{a} nanometers, and −@{q} from there to @{b} nanometers.
            plot: |
              x 0..6 "x (nm)" step=1
              y -4..4 "ψ" step=1
              line 0,0 0,@{p} @{a},@{p} @{a},-@{q} @{b},-@{q} @{b},0 6,0
        number:
          answer: T / (S + T)
          decimals: 3
          slips:
            - value: q * (b - a) / (p * a + q * (b - a))
              why: That compares areas under $|\psi|$ without squaring it.
            - value: (b - a) / b
              why: That compares only the widths, as if the particle were equally likely to be anywhere.
        verify: 'w(u) = u < a ? p : -q; near(answer * sumOf(f(n) = w(n - 0.5)^2, 1, b), sumOf(g(n) = w(n - 0.5)^2, a + 1, b))'
        steps:
          - title: Turn each level into a probability density
            text: |
              Squaring removes the sign, so the densities are in the ratio @{p^2} to @{q^2}.
          - title: Multiply each by its width
            text: |
              The left part has the weight $@{p^2} \times @{a} = @{S}$, and the right part has $@{q^2} \times @{b - a} = @{T}$.
          - title: Take the share of the total
            text: |
              Dividing by the whole area does the normalizing.
              $$P = \frac{@{T}}{@{S} + @{T}} \approx @{fix(T / (S + T), 3)}$$
        takeaway: A probability is a share of the area under the squared wave function, whatever its sign.
      - id: normalize-a-cusp
        title: Normalizing a two-sided decay
        skill: 1
        variants:
          - {b: 5, k: 3}
          - {b: 3, k: 8}
          - {b: 12, k: 7}
        prompt: |
          With $x$ in nanometers, a particle has this wave function on the whole line.
          $$\psi = A\,e^{-@{b}|x|}\,e^{@{k}ix}$$
          What positive number $A$ normalizes it?
        number:
          answer: sqrt(b)
          decimals: 2
          slips:
            - value: sqrt(2 * b)
              why: That integrates over positive $x$ only.
            - value: b / 2
              why: That sets the area under $|\psi|$ to 1, instead of the area under its square.
            - value: b
              why: That is $A^2$, so a square root is still needed.
        verify: near(2 * integrate(f(u) = abs(answer * exp(-b * u + i * k * u))^2, 0, 10), 1, 0.0001)
        steps:
          - title: Form the squared magnitude
            text: |
              The complex factor has a magnitude of 1 and drops out. Squaring doubles the decay rate.
              $$|\psi|^2 = A^2e^{-@{2 * b}|x|}$$
          - title: Integrate over the whole line
            text: |
              The two sides are mirror images, so double the right one.
              $$2A^2\int_0^\infty e^{-@{2 * b}x}\,dx = \frac{A^2}{@{b}}$$
          - title: Make the total equal to one
            text: |
              That needs $A^2 = @{b}$ per nanometer.
              $$A = \sqrt{@{b}} \approx @{fix(sqrt(b), 2)}$$
        takeaway: A pure phase factor carries momentum, but it has no effect on normalization.
      - id: normalize-a-tent
        title: The height of a triangular wave function
        skill: 1
        kind: chain
        variants:
          - {a: 1, b: 4}
          - {a: 2, b: 6}
          - {a: 3, b: 5}
        prompt: |
          The wave function shown is zero outside the triangle, and $x$ is in nanometers. What peak value $A$ normalizes it?
        figures:
          - alt: The wave function rises in a straight line from zero at the origin to A at @{a} nanometers, and falls in a straight line to zero at @{b}.
            plot: |
              x 0..7 "x (nm)" step=1
              y 0..1.3 "ψ" bare
              axes height=120
              line 0,0 @{a},1 @{b},0
              ytick 1 "A"
        number:
          answer: sqrt(3 / b)
          decimals: 3
          slips:
            - value: 2 / b
              why: That gives the triangle itself an area of 1. It is the square that must have unit area.
            - value: sqrt(2 / b)
              why: That treats the squared function as a triangle too, but its sides are parabolas.
        verify: near(integrate(f(u) = (answer * u / a)^2, 0, a) + integrate(g(u) = (answer * (b - u) / (b - a))^2, a, b), 1)
        steps:
          - title: Square one sloping side
            text: |
              Measured from its foot, a side of width $w$ is $\psi = Au/w$.
              $$\int_0^w \frac{A^2u^2}{w^2}\,du = \frac{A^2w}{3}$$
          - title: Add both sides
            text: |
              Their widths are @{a} nm and @{b - a} nm. Only the sum matters, so the total probability is $A^2 \times @{b}/3$.
          - title: Set the total to one
            text: |
              Solving for the positive root gives
              $$A = \sqrt{\frac{3}{@{b}}} \approx @{fix(sqrt(3 / b), 3)}$$
        takeaway: Squaring changes a graph's shape, so square first and find the area afterward.
      - id: chance-near-a-wall
        title: The chance of being near a wall
        skill: 2
        kind: chain
        variants:
          - {n: 1, m: 4}
          - {n: 2, m: 3}
          - {n: 3, m: 4}
        let:
          s: sin(2 * n * pi / m) / (2 * n * pi)
        prompt: |
          A particle is confined to $0 < x < L$, where
          $$\psi = A\sin\left(\frac{@{coef(n, "\pi")} x}{L}\right)$$
          What is the probability of finding it at $x < L/@{m}$?
        number:
          answer: 1 / m - s
          decimals: 3
          slips:
            - value: 1 / m
              why: That is the classical result for a particle that is equally likely to be anywhere.
            - value: 1 / m + s
              why: That adds the oscillating term, which is right for a squared cosine.
            - value: (1 / m - s) / 2
              why: That uses $A^2 = 1/L$. A squared sine averages one half, so $A^2$ must be twice that.
        verify: near(answer, integrate(f(u) = sin(n * pi * u)^2, 0, 1 / m) / integrate(g(u) = sin(n * pi * u)^2, 0, 1))
        steps:
          - title: Normalize the wave function
            text: |
              Across the box, the squared sine averages one half. So $A^2L/2 = 1$, and $A^2 = 2/L$.
          - title: Write the density in a form that integrates
            text: |
              Let $u = x/L$. The double-angle identity turns $2\sin^2(@{coef(n, "\pi")} u)$ into
              $$P = \int_0^{1/@{m}} [1 - \cos(@{2 * n}\pi u)]\,du$$
          - title: Evaluate at the limits
            text: |
              The lower limit gives zero, which leaves
              $$\frac{1}{@{m}} - \frac{\sin\left(@{pifrac(2 * n, m)}\right)}{@{2 * n}\pi} \approx @{fix(1 / m - s, 3)}$$
              That is @{s > 0 ? "less" : "more"} than the classical share of $1/@{m}$.
        takeaway: In a box, a probability is the classical share of the length plus a correction from the wave pattern.
      - id: lopsided-superposition
        title: Two standing waves at once
        skill: 2
        kind: chain
        variants:
          - {a: 3, b: 4}
          - {a: 2, b: -1}
          - {a: 3, b: 1}
        let:
          S: a^2 + b^2
          X: 8 * a * b / (3 * pi * S)
        prompt: |
          At one instant, a particle in the box $0 < x < \pi$ has
          $$\psi = A(@{a}\sin x @{term(b, "\sin 2x")})$$
          What is the probability of finding it in the left half? You may use
          $$\int_0^{\pi/2} \sin x\,\sin 2x\,dx = \frac23$$
        number:
          answer: 0.5 + X
          decimals: 3
          slips:
            - value: '0.5'
              why: That adds the densities of the two waves, and misses the cross term from squaring their sum.
            - value: 0.5 + X / 2
              why: That counts the cross term once, but it appears twice in the square.
            - value: 0.5 - X
              why: That gives the cross term the wrong sign, which is the result for the right half.
        verify: 'w(u) = (a * sin(u) + b * sin(2 * u))^2; near(answer, integrate(w, 0, pi / 2) / integrate(w, 0, pi))'
        steps:
          - title: Square the whole sum
            text: |
              Waves add before they are squared, so $|\psi|^2/A^2$ has a cross term.
              $$\begin{aligned} &@{a^2}\sin^2 x @{term(b^2, "\sin^2 2x")} \\ &\quad @{term(2 * a * b, "\sin x")}\,\sin 2x \end{aligned}$$
          - title: Normalize over the whole box
            text: |
              Each squared sine gives $\pi/2$. The cross term is opposite in the two halves and cancels, so $A^2 = 2/(@{S}\pi)$.
          - title: Integrate over the left half
            text: |
              The squared terms are symmetric, so together they give one half. The cross term adds $A^2$ times its own integral.
              $$\frac12 @{b > 0 ? "+" : "-"} \frac{2}{@{S}\pi} \times @{abs(2 * a * b)} \times \frac23 \approx @{fix(0.5 + X, 3)}$$
        takeaway: Two states with symmetric densities can interfere to make a lopsided one.
  - id: schrodinger-and-boxes
    title: The Schrödinger Equation and the Box
    cards:
      - title: Curvature measures kinetic energy
        text: |
          A state of definite energy $E$ in a potential energy $U(x)$ obeys the **Schrödinger equation** at every point.
          $$-\frac{\hbar^2}{2m}\psi'' + U\psi = E\psi$$
          To test a function, differentiate it twice and divide by $\psi$. For $\sin kx$ this gives $E - U = \hbar^2k^2/(2m)$, so it fits a flat region with $E > U$. For $e^{-\kappa x}$ the sign reverses, so it fits one with $E < U$.

          An acceptable $\psi$ is also continuous, and is zero at an infinitely high wall.
      - title: Only whole half-waves fit in a box
        text: |
          Between two impenetrable walls a distance $L$ apart, with $U = 0$ inside, $\psi$ is a sine with $n$ half-waves. So $p = nh/(2L)$, and
          $$E_n = \frac{n^2h^2}{8mL^2} = n^2E_1$$
          The lowest state has $n = 1$. For an electron, $h^2/(8m)$ is 0.376 eV nm². The state shown, in a 1 nm box, has $n = 2$ and an energy of 1.504 eV. Dropping to the ground state, it would emit a photon of 1.128 eV.
        figures:
          - alt: Between walls at 0 and 1 nanometer, the wave function makes two half-waves.
            plot: |
              x 0..1.1 "x (nm)" ticks=0.5,1
              y -1.3..1.3 "ψ" bare
              axes height=100 nogrid
              fn sin(2*pi*x) on=0..1
              vline 1
    problems:
      - id: energy-from-drawn-state
        title: The energy of a drawn state
        skill: 4
        variants:
          - {n: 3, L: 0.6}
          - {n: 6, L: 1.5}
          - {n: 5, L: 0.8}
        let:
          E1: 0.376 / L^2
        prompt: |
          The plot shows an electron's wave function between impenetrable walls @{L} nm apart. The potential energy inside is zero. What is the electron's energy? Use $h^2/(8m) = 0.376$ eV nm².
        figures:
          - alt: A sine wave starts at one wall, crosses zero @{n - 1} times, and ends at the other wall.
            plot: |
              x 0..@{L} "x" bare
              y -1.3..1.3 "ψ" bare
              axes height=120 nogrid
              fn sin(@{n}*pi*x/@{L})
              line 0,-1.3 0,1.3 white thick
              line @{L},-1.3 @{L},1.3 white thick
        number:
          answer: n^2 * E1
          significant: 3
          unit: eV
          slips:
            - value: (n - 1)^2 * E1
              why: That counts the crossings inside the box, which are one fewer than the half-waves.
            - value: n * E1
              why: The momentum is proportional to $n$, so the energy goes as $n^2$.
            - value: n^2 * E1 / 4
              why: That counts whole wavelengths, but $n$ counts half-waves.
        verify: 'w(u) = sin(n * pi * u / L); near(-0.0381 * slope(w, 0.05, 2) / w(0.05), answer, 0.001)'
        steps:
          - title: Read the quantum number from the shape
            text: |
              Each hump, above or below the axis, is one half-wave. There are @{n}, so $n = @{n}$.
          - title: Find the ground-state energy of this box
            text: |
              It depends only on the mass and the width.
              $$E_1 = \frac{0.376}{@{L}^2} \approx @{sig(E1, 4)}\ \text{eV}$$
          - title: Scale up to this state
            text: |
              Its wavelength is @{n} times shorter, so its momentum is @{n} times larger.
              $$E = @{n}^2 \times @{sig(E1, 4)} \approx @{sig(n^2 * E1, 3)}\ \text{eV}$$
        takeaway: Count the half-waves to get the quantum number, and square it to scale the energy.
      - id: which-is-stationary
        title: Four candidates for a state in a box
        skill: 3
        prompt: |
          A box has impenetrable walls at $x = 0$ and $x = 1$, with $U = 0$ between them. Match each function to how it does as a state of **definite energy**. Ignore normalization.
        match:
          - left: $\sin 3\pi x$
            right: Fits the equation and both walls
            why: Its second derivative is $-9\pi^2$ times itself, and it is zero at 0 and 1.
          - left: $\cos 2\pi x$
            right: Fits the equation, but neither wall
            why: It has the right kind of curvature, but equals 1 at both ends.
          - left: $\sin(3\pi x/2)$
            right: Fits the equation and just one wall
            why: It starts from zero, but equals $-1$ at the far end.
          - left: $x(1 - x)$
            right: Fits both walls, but not the equation
            why: Its second derivative is a constant, not a multiple of the function.
        steps:
          - title: State what the equation asks inside the box
            text: |
              With $U = 0$, the second derivative must be a constant times $\psi$. Every single sine or cosine passes. The parabola has $\psi'' = -2$, and fails.
          - title: Test the wall at the origin
            text: |
              The wave function must be zero there. Both sines and the parabola are, but the cosine is 1.
          - title: Test the far wall
            text: |
              At $x = 1$, only $\sin 3\pi x$ and the parabola vanish. So $\sin 3\pi x$ alone meets every condition.
        takeaway: The equation allows any wavelength, and it is the walls that pick out separate energies.
      - id: step-height-from-shape
        title: A potential step from a wave function
        skill: 3
        kind: chain
        variants:
          - {k: 6, q: 8}
          - {k: 9, q: 5}
          - {k: 4, q: 11}
        let:
          E: 0.0381 * k^2
          D: 0.0381 * q^2
        prompt: |
          An electron has a definite energy. Where $U = 0$, its wave function is $A\sin(@{k}x + \delta)$. In a neighboring region, where $U = U_0$, it is $Be^{-@{q}x}$. With $x$ in nanometers, what is $U_0$? Use $\hbar^2/(2m) = 0.0381$ eV nm².
        number:
          answer: E + D
          decimals: 2
          unit: eV
          slips:
            - value: D
              why: That is how far the step rises above the electron's energy, not above zero.
            - value: E - D
              why: That treats the exponential like a sine. Its second derivative has the opposite sign.
        verify: 's(u) = sin(k * u + 1); w(u) = exp(-q * u); near(-0.0381 * slope(s, 0, 2) / s(0), -0.0381 * slope(w, 0.1, 2) / w(0.1) + answer, 0.001)'
        steps:
          - title: Get the energy from the oscillating part
            text: |
              There $\psi'' = -@{k^2}\psi$ and $U = 0$, so the Schrödinger equation gives
              $$E = 0.0381 \times @{k^2} = @{E}\ \text{eV}$$
          - title: Put the decaying part into the equation
            text: |
              Now $\psi'' = +@{q^2}\psi$, so the potential energy is above the total.
              $$U_0 - E = 0.0381 \times @{q^2} = @{D}\ \text{eV}$$
          - title: Use the same energy in both regions
            text: |
              One state has one energy everywhere.
              $$U_0 = @{E} + @{D} \approx @{fix(E + D, 2)}\ \text{eV}$$
        takeaway: A wave function oscillates where the energy exceeds the potential, and decays where it falls short.
      - id: box-from-adjacent-levels
        title: A box from two neighboring levels
        skill: 4
        kind: chain
        variants:
          - {A: 2.7, B: 4.8, n: 3}
          - {A: 2.4, B: 5.4, n: 2}
          - {A: 3.2, B: 5.0, n: 4}
        let:
          E1: round(A / n^2, 6)
        prompt: |
          Two **neighboring** levels of an electron in a one-dimensional box with impenetrable walls lie @{A} eV and @{B} eV above its floor. How wide is the box? Use $h^2/(8m) = 0.376$ eV nm².
        number:
          answer: sqrt(0.376 / E1)
          significant: 3
          unit: nm
          slips:
            - value: sqrt(0.376 / A)
              why: That takes the lower level as the ground state, but then the next would be four times as high.
            - value: sqrt(0.376 / (B - A))
              why: That takes the gap as $E_1$, but the gaps in a box grow with $n$.
            - value: 0.376 / E1
              why: That is the square of the width.
        verify: near(answer * sqrt(B / 0.376) - answer * sqrt(A / 0.376), 1)
        steps:
          - title: Use a ratio to identify the levels
            text: |
              The unknown width cancels, and energies go as $n^2$.
              $$\frac{n + 1}{n} = \sqrt{\frac{@{B}}{@{A}}} = \frac{@{n + 1}}{@{n}}$$
              So the lower level has $n = @{n}$.
          - title: Work down to the ground state
            text: |
              That level is $@{n}^2$ times as high as the lowest.
              $$E_1 = \frac{@{A}}{@{n^2}} = @{E1}\ \text{eV}$$
          - title: Solve for the width
            text: |
              Rearrange $E_1 = h^2/(8mL^2)$.
              $$L = \sqrt{\frac{0.376}{@{E1}}} \approx @{sig(sqrt(0.376 / E1), 3)}\ \text{nm}$$
        takeaway: The ratio of two box levels gives their quantum numbers, and either energy then gives the width.
      - id: energy-of-a-given-state
        title: An energy without knowing the potential
        skill: 3
        kind: chain
        variants:
          - {a: 5}
          - {a: 2}
          - {a: 12}
        prompt: |
          With $x$ in nanometers, an electron in a state of definite energy has
          $$\psi = Ax\,e^{-@{a}x^2}$$
          The potential energy is smooth, and is zero at $x = 0$. What is the electron's energy? Use $\hbar^2/(2m) = 0.0381$ eV nm².
        choice:
          show: '@{sig(it, 3)} eV'
          right: {value: 6 * a * 0.0381}
          wrong:
            - value: 2 * a * 0.0381
              why: That differentiates only the exponential, and gives the energy of the state without the factor $x$.
            - value: 4 * a * 0.0381
              why: That counts the product rule's cross term once. In a second derivative it appears twice.
            - value: 3 * a * 0.0381
              why: That halves the result again, but the given constant already includes the 2 in $2m$.
        verify: 'w(u) = u * exp(-a * u^2); T(u) = -0.0381 * slope(w, u, 2) / w(u); near(answer, (4 * T(0.1) - T(0.2)) / 3, 0.001)'
        steps:
          - title: Differentiate the wave function twice
            text: |
              Use the product rule each time.
              $$\begin{aligned} \psi' &= A(1 - @{2 * a}x^2)e^{-@{a}x^2} \\ \psi'' &= A(@{4 * a^2}x^3 - @{6 * a}x)e^{-@{a}x^2} \end{aligned}$$
          - title: Substitute, and divide by the wave function
            text: |
              Since $\psi''/\psi = @{4 * a^2}x^2 - @{6 * a}$, the Schrödinger equation becomes
              $$E - U = 0.0381(@{6 * a} - @{4 * a^2}x^2)$$
          - title: Separate the constant from the part that varies
            text: |
              The energy cannot depend on $x$, so the term in $x^2$ is the potential, a harmonic well. With $U(0) = 0$, the rest is
              $$E = 0.0381 \times @{6 * a} \approx @{sig(6 * a * 0.0381, 3)}\ \text{eV}$$
        takeaway: The Schrödinger equation must hold at every point, so one wave function reveals both the potential and the energy.
  - id: oscillators-and-tunneling
    title: Oscillators and Tunneling
    cards:
      - title: A ladder with equal rungs
        text: |
          A mass $m$ in the potential energy $\tfrac12 kx^2$ is a **harmonic oscillator**, with $\omega = \sqrt{k/m}$. Its levels are
          $$E_n = \left(n + \tfrac12\right)\hbar\omega$$
          Here $n$ starts from **zero**. The levels are evenly spaced, and the lowest has the **zero-point energy** $\hbar\omega/2$. With $\hbar\omega = 0.2$ eV they lie at 0.1, 0.3 and 0.5 eV, and light moves the oscillator one rung at a time.

          For two atoms joined by a bond, use the **reduced mass**, $m_1m_2/(m_1 + m_2)$.
      - title: A wave leaks through a wall
        text: |
          Inside a barrier whose height $U$ exceeds a particle's energy $E$, the wave function decays as $e^{-\kappa x}$, where
          $$\kappa^2 = \frac{2m(U - E)}{\hbar^2}$$
          Some of the wave is left at the far side, so the particle can **tunnel** through with its energy unchanged. For a thick barrier of width $L$, the probability is roughly the square of that decay.
          $$T \approx e^{-2\kappa L}$$
          With $\kappa = 5$ per nanometer and $L = 0.4$ nm, this is $e^{-4}$, or about 2%.
        figures:
          - alt: A large wave meets a shaded barrier, decays inside it, and continues beyond it with a small amplitude and the same wavelength.
            plot: |
              x 0..10 "x" bare
              y -1.4..1.4 "ψ" bare
              axes height=110 nogrid
              shade 1.4, -1.4 on=4..5.5 gray
              fn cos(4*(x - 4)) - 0.25*sin(4*(x - 4)) on=0..4 blue
              fn exp(4 - x) on=4..5.5 blue
              fn 0.2231*(cos(4*(x - 5.5)) - 0.25*sin(4*(x - 5.5))) on=5.5..10 blue
    problems:
      - id: oscillator-level-from-light
        title: An oscillator's level from its light
        skill: 5
        variants:
          - {L: 4670, n: 2, word: second}
          - {L: 3470, n: 3, word: third}
          - {L: 5330, n: 2, word: second}
        let:
          w: 1240 / L
        prompt: |
          A molecule vibrates as a harmonic oscillator, and emits @{L} nm light when it drops by one level. What is the energy of its **@{word} excited** state, measured from the bottom of the potential well? Use $hc = 1240$ eV nm.
        number:
          answer: (n + 0.5) * w
          significant: 3
          unit: eV
          slips:
            - value: n * w
              why: That is measured from the ground state, which itself lies half a step above the bottom.
            - value: (n - 0.5) * w
              why: That counts the ground state as the first excited state.
        verify: near(answer, iterate(f(E) = E + 1240 / L, 620 / L, n))
        steps:
          - title: Get the level spacing from the photon
            text: |
              Every step of the ladder is the same size, so it does not matter which one made the light.
              $$\hbar\omega = \frac{1240}{@{L}} \approx @{sig(w, 4)}\ \text{eV}$$
          - title: Number the state
            text: |
              An oscillator's ground state has $n = 0$, so its @{word} excited state has $n = @{n}$.
          - title: Include the zero-point energy
            text: |
              The ladder starts half a step above the bottom of the well.
              $$E = @{n + 0.5} \times @{sig(w, 4)} \approx @{sig((n + 0.5) * w, 3)}\ \text{eV}$$
        takeaway: An oscillator's light gives its level spacing, and its levels start half a spacing above the bottom.
      - id: through-a-drawn-barrier
        title: An electron meets a barrier
        skill: 6
        variants:
          - {U: 5, E: 3, L: 0.3}
          - {U: 6, E: 2, L: 0.2}
          - {U: 4, E: 3, L: 0.5}
        let:
          k: sqrt((U - E) / 0.0381)
          T: 100 * exp(-2 * k * L)
        prompt: |
          An electron with the energy $E$ meets the barrier shown. Using the rough estimate $T = e^{-2\kappa L}$, what is its percentage chance of getting through? Use $\hbar^2/(2m) = 0.0381$ eV nm².
        figures:
          - alt: The potential energy is @{U} electron volts from 0.2 to @{0.2 + L} nanometers, and zero elsewhere. A dashed line marks the electron's energy at @{E} electron volts.
            plot: |
              x 0..0.8 "x (nm)" step=0.1
              y 0..7 "Energy (eV)" step=1
              line 0,0 0.2,0 0.2,@{U} @{0.2 + L},@{U} @{0.2 + L},0 0.8,0 fill
              hline @{E} "E"
        number:
          answer: T
          significant: 2
          unit: '%'
          slips:
            - value: 100 * exp(-k * L)
              why: That is the decay of the wave function. The probability is its square.
            - value: 100 * exp(-2 * L * sqrt(U / 0.0381))
              why: That uses the whole height of the barrier. Only the part above the electron's energy counts.
        verify: 'y = ode(f(u, w) = [w[2], (U - E) / 0.0381 * w[1]], 0, [1, 0], L); near(y[1], cosh(log(answer / 100) / 2), 0.0001)'
        steps:
          - title: Read the shortfall and the width
            text: |
              The barrier's top is $@{U} - @{E} = @{U - E}$ eV above the electron's energy. It runs from 0.2 to @{0.2 + L} nm, so $L = @{L}$ nm.
          - title: Find how fast the wave decays
            text: |
              Divide the shortfall by $\hbar^2/(2m)$ to get $\kappa^2$.
              $$\kappa = \sqrt{\frac{@{U - E}}{0.0381}} \approx @{sig(k, 4)}\ \text{nm}^{-1}$$
          - title: Find what is left at the far side
            text: |
              The exponent is $2\kappa L \approx @{sig(2 * k * L, 4)}$.
              $$T = e^{-@{sig(2 * k * L, 4)}} \approx @{sig(T / 100, 2)}$$
              That is @{sig(T, 2)}%. The exact result is a few times larger, since this estimate ignores the barrier's edges.
        takeaway: Tunneling depends on the barrier's width and on how far its top lies above the particle's energy.
      - id: isotope-level-spacing
        title: A vibration with a heavier isotope
        skill: 5
        kind: chain
        variants:
          - {X: chlorine, M: 35, E: 358}
          - {X: fluorine, M: 19, E: 491}
          - {X: lithium, M: 7, E: 169}
        let:
          a: M / (M + 1)
          b: 2 * M / (M + 2)
        prompt: |
          A molecule made of hydrogen (1 u) and @{X} (@{M} u) has vibrational levels @{E} meV apart. The hydrogen is replaced with deuterium (2 u), which leaves the bond's stiffness unchanged. Both atoms move, and the vibration is harmonic. What is the new spacing?
        number:
          answer: E * sqrt(a / b)
          significant: 3
          unit: meV
          slips:
            - value: E / sqrt(2)
              why: That holds the @{X} atom still. It moves too, so the reduced mass does not quite double.
            - value: E * a / b
              why: The frequency goes as one over the square root of the mass, and the root is missing.
        verify: near(answer^2 / (1 / 2 + 1 / M), E^2 / (1 + 1 / M))
        steps:
          - title: See what the spacing depends on
            text: |
              It is $\hbar\sqrt{k/\mu}$. The stiffness $k$ is fixed, so only the reduced mass $\mu$ changes.
          - title: Find both reduced masses
            text: |
              Each is the product of the masses over their sum, in u.
              $$\mu_H = \frac{@{M}}{@{M + 1}} \approx @{fix(a, 4)}$$
              $$\mu_D = \frac{@{2 * M}}{@{M + 2}} \approx @{fix(b, 4)}$$
          - title: Scale the spacing
            text: |
              The heavier molecule vibrates more slowly.
              $$@{E}\sqrt{\frac{@{fix(a, 4)}}{@{fix(b, 4)}}} \approx @{sig(E * sqrt(a / b), 3)}\ \text{meV}$$
        takeaway: Swapping an isotope keeps the spring and changes the mass, so the levels scale with the inverse root of the reduced mass.
      - id: rank-tunneling
        title: Four attempts at tunneling
        skill: 6
        kind: chain
        prompt: |
          Four particles meet thick rectangular barriers. The table gives each mass, shortfall $U - E$ and width, relative to the same reference case.

          | Case | Mass | Shortfall | Width |
          |---|---|---|---|
          | P | 1 | 1 | 3 |
          | Q | 4 | 1 | 1 |
          | R | 2 | 3 | 1 |
          | S | 1 | 8 | 0.5 |

          Order them by their chance of tunneling, **most** likely first.
        order:
          - text: Case S
            why: Its barrier is the highest, but halving the width leaves an exponent of only 1.41 times the reference.
          - text: Case Q
            why: Four times the mass only doubles the exponent.
          - text: Case R
            why: Mass and shortfall multiply under the root, giving 2.45 times the exponent.
          - text: Case P
            why: Width enters in full, so it triples the exponent.
        verify: 'T(m, d, w) = ode(f(u, y) = -2 * y, 0, 1, sqrt(m * d) * w); T(1, 8, 0.5) > T(4, 1, 1) and T(4, 1, 1) > T(2, 3, 1) and T(2, 3, 1) > T(1, 1, 3)'
        steps:
          - title: See how each quantity enters the exponent
            text: |
              For a thick barrier, the factor $e^{-2\kappa L}$ dominates. Its exponent is proportional to
              $$L\sqrt{m(U - E)}$$
          - title: Evaluate that for each case
            text: |
              P gives 3, Q gives $\sqrt4 = 2$, R gives $\sqrt6 \approx 2.45$, and S gives $0.5\sqrt8 \approx 1.41$.
          - title: Sort by the size of the exponent
            text: |
              A smaller exponent means less decay, so the chances fall in the order S, Q, R, P.
        takeaway: Width matters more than height or mass, because those two enter the exponent only under a square root.
      - id: barrier-from-tip-current
        title: A barrier height from a scanning tip
        skill: 6
        kind: chain
        variants:
          - {d: 0.1, r: 8}
          - {d: 0.15, r: 30}
          - {d: 0.05, r: 3}
        let:
          k: log(r) / (2 * d)
          U: 0.0381 * k^2
        prompt: |
          In a scanning tunneling microscope, the current is proportional to the chance that an electron crosses a vacuum gap. Widening the gap by @{d} nm divides the current by @{r}. Treat the gap as a thick rectangular barrier. How far is its top above the electrons' energy? Use $\hbar^2/(2m) = 0.0381$ eV nm².
        number:
          answer: U
          significant: 3
          unit: eV
          slips:
            - value: 4 * U
              why: That lets the current follow the wave function, but it follows the square.
            - value: 0.0381 * (log10(r) / (2 * d))^2
              why: That uses a base-10 logarithm to undo a power of $e$.
        verify: 'T(w) = 1 / (1 + sinh(sqrt(answer / 0.0381) * w)^2); near(T(1) / T(1 + d), r, 0.001)'
        steps:
          - title: Take the ratio of the two currents
            text: |
              Each goes as $e^{-2\kappa L}$, so the unknown starting gap cancels.
              $$e^{2\kappa\,\Delta L} = @{r}$$
          - title: Solve for the decay constant
            text: |
              Take the natural logarithm of both sides.
              $$\kappa = \frac{\ln(@{r})}{2 \times @{d}} \approx @{sig(k, 4)}\ \text{nm}^{-1}$$
          - title: Convert it to an energy
            text: |
              The shortfall is $\hbar^2\kappa^2/(2m)$.
              $$0.0381 \times @{sig(k, 4)}^2 \approx @{sig(U, 3)}\ \text{eV}$$
              That is a typical work function for a metal, as it should be.
        takeaway: Each extra bit of width divides a tunneling current by the same factor, and that factor measures the barrier.
