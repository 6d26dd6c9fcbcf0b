skills:
  - Convert between sinusoids and complex Fourier coefficients
  - Find the coefficients of a rectangular pulse train
  - Use symmetry to tell which terms are missing
  - Track coefficients through delays and derivatives
  - Add up power with Parseval's relation
  - Pass a periodic signal through an LTI system
lessons:
  - id: harmonics
    title: Finding the Harmonics
    cards:
      - title: Each sinusoid is two exponentials
        text: |
          A signal of period $T$ is a sum of **harmonics** of $\omega_0 = 2\pi/T$.
          $$x(t) = \sum_k c_k\,e^{jk\omega_0 t}$$
          By Euler's formula, $A\cos(k\omega_0 t + \phi)$ contributes $c_k = \tfrac{A}{2}e^{j\phi}$, and its conjugate at $-k$. The mean value is $c_0$, which is not halved. A sine is a cosine with $90^\circ$ subtracted from its phase.

          For $5 + 6\sin(2t) + \cos(3t)$, the largest common divisor of the frequencies is $\omega_0 = 1$. So $c_0 = 5$, $c_2 = -3j$ and $c_3 = 0.5$.
      - title: A train of pulses
        text: |
          In general, each coefficient is an average over one period.
          $$c_k = \frac1T\int_T x(t)\,e^{-jk\omega_0 t}\,dt$$
          Take pulses of height $A$, one centered on zero, that are on for a fraction $d$ of the time, the **duty cycle**. Then $c_0 = Ad$, and otherwise
          $$c_k = \frac{A\sin(\pi kd)}{\pi k}$$
          A harmonic vanishes whenever $kd$ is a nonzero integer. The plot shows $A = 4$ and $d = 1/4$. Adding a constant changes only $c_0$.
        figures:
          - alt: The coefficients fall from 1 at k = 0 to zero at k = 4, are negative from 5 to 7, and are zero again at 8.
            plot: |
              x 0..9 "k" ticks=1,2,3,4,8
              y -0.5..1.5 "c_k" step=0.5
              axes height=120
              stem 0,1 1,0.9 2,0.637 3,0.3 4,0 5,-0.18 6,-0.212 7,-0.129 8,0
    problems:
      - id: read-four-coefficients
        title: Coefficients by inspection
        skill: 1
        variants:
          - {C: 3, A: 8, B: 10, w: 2}
          - {C: 7, A: 4, B: 6, w: 5}
        prompt: |
          This signal is written as $\sum c_k e^{jk\omega_0 t}$, where $\omega_0$ is its fundamental frequency.
          $$@{C} + @{A}\cos(@{2 * w}t) + @{B}\sin(@{3 * w}t)$$
          Match each coefficient to its value.
        match:
          - left: $c_1$
            right: $0$
            why: No term lies at the fundamental frequency itself.
          - left: $c_2$
            right: $@{A / 2}$
            why: The cosine is the second harmonic, and each of its exponentials gets half.
          - left: $c_3$
            right: $-@{B / 2}j$
            why: The sine's positive-frequency term is divided by $2j$, and $1/j$ is $-j$.
          - left: $c_{-3}$
            right: $@{B / 2}j$
            why: For a real signal, this is the conjugate of $c_3$.
        steps:
          - title: Number the harmonics
            text: |
              The greatest common divisor of @{2 * w} and @{3 * w} is $\omega_0 = @{w}$. The terms are harmonics 2 and 3, and the first is absent.
          - title: Expand the cosine
            text: |
              It splits evenly between $k = 2$ and $k = -2$.
              $$@{A / 2}e^{j@{2 * w}t} + @{A / 2}e^{-j@{2 * w}t}$$
          - title: Expand the sine
            text: |
              A sine is the difference of two exponentials divided by $2j$, which gives
              $$-@{B / 2}j\,e^{j@{3 * w}t} + @{B / 2}j\,e^{-j@{3 * w}t}$$
        takeaway: Find the fundamental before numbering the harmonics, since the lowest tone need not be the first.
      - id: value-from-coefficients
        title: A value from a short spectrum
        skill: 1
        variants:
          - {c0: 1, a: 2, b: 3, c2: 4}
          - {c0: 5, a: 3, b: -2, c2: 3}
          - {c0: 2, a: 1, b: 4, c2: -1}
        prompt: |
          A **real** signal $x(t) = \sum c_k e^{jk\omega_0 t}$ has a fundamental period of 8. It has $c_0 = @{c0}$, $c_1 = @{rect(a + b * i, "j")}$ and $c_2 = @{c2}$, with no harmonics above the second. What is $x(2)$?
        number:
          answer: c0 - 2 * b - 2 * c2
          slips:
            - value: c0 - b - c2
              why: That leaves out the terms with negative $k$, which double each real part.
            - value: c0 + 2 * b - 2 * c2
              why: That loses a sign in the first harmonic, where $j$ times $j$ gives $-1$.
        verify: near(answer, c0 + 2 * hypot(a, b) * cos(pi / 4 * 2 + atan2(b, a)) + 2 * c2 * cos(pi / 2 * 2))
        steps:
          - title: Supply the coefficients that are not listed
            text: |
              A real signal has $c_{-k} = c_k^*$. So each pair of terms adds up to twice the real part of $c_k e^{jk\omega_0 t}$.
          - title: Find how far each exponential has turned
            text: |
              The time 2 is a quarter of a period. The first harmonic is multiplied by $j$, and the second by $-1$.
          - title: Add the real parts
            text: |
              The real part of $j(@{rect(a + b * i, "j")})$ is $@{-b}$.
              $$@{c0} + 2(@{-b}) + 2(@{-c2}) = @{c0 - 2 * b - 2 * c2}$$
        takeaway: In a real signal, each positive harmonic has a conjugate partner that doubles its real part.
      - id: two-level-wave
        title: One coefficient of a two-level wave
        skill: 2
        variants:
          - {hi: 4, lo: -1, T: 8, k: 2}
          - {hi: 3, lo: -2, T: 6, k: 1}
          - {hi: 5, lo: 1, T: 6, k: 4}
        let:
          A: hi - lo
          c: A * sin(2 * pi * k / T) / (pi * k)
        prompt: |
          The periodic wave shown is written as $\sum c_k e^{jk\omega_0 t}$, where $\omega_0$ is its fundamental frequency. What is $c_{@{k}}$?
        figures:
          - alt: The wave is at @{hi} from time −1 to 1, at @{lo} until time @{T - 1}, and at @{hi} again until @{T + 1}.
            plot: |
              x -2..10 "t" step=1
              y -3..6 "x(t)" step=1
              line -2,@{lo} -1,@{lo} -1,@{hi} 1,@{hi} 1,@{lo} @{T - 1},@{lo} @{T - 1},@{hi} @{T + 1},@{hi} @{T + 1},@{lo} 10,@{lo}
        number:
          answer: c
          decimals: 3
          slips:
            - value: c * hi / A
              why: That measures the pulses from zero. They rise from a level of $@{lo}$.
            - value: 2 * c
              why: That is the coefficient of the cosine, which is shared between two exponentials.
        verify: near(answer * T, integrate(f(t) = hi * cos(2 * pi * k * t / T), -1, 1) + integrate(g(t) = lo * cos(2 * pi * k * t / T), 1, T - 1))
        steps:
          - title: Split the wave into a constant and pulses
            text: |
              It is a constant of $@{lo}$ plus pulses of height @{A}. The constant affects only $c_0$.
          - title: Read the duty cycle
            text: |
              Each pulse lasts 2 and they repeat every @{T}, so $d = @{frac(2, T)}$. One is centered on zero, so the coefficients are real.
          - title: Evaluate the harmonic
            text: |
              Put $k = @{k}$ into $A\sin(\pi kd)/(\pi k)$.
              $$\frac{@{A}\sin\left(@{pifrac(2 * k, T)}\right)}{@{pifrac(k, 1)}} \approx @{fix(c, 3)}$$
        takeaway: The harmonics of a two-level wave depend on the gap between its levels, not on where zero is.
      - id: pulse-from-spectrum
        title: A pulse height from a spectrum analyzer
        skill: 2
        kind: chain
        variants:
          - {f0: 2, fz: 8, V: 1.5}
          - {f0: 5, fz: 15, V: 2.4}
          - {f0: 4, fz: 24, V: 0.8}
        let:
          N: fz / f0
          A: V * pi / (2 * sin(pi / N))
        prompt: |
          A voltage switches between 0 and $A$, and is high for one stretch lasting less than half of each period. Its fundamental is a @{f0} kHz sinusoid with a **peak amplitude** of @{V} V. The lowest missing harmonic is at @{fz} kHz. What is $A$?
        number:
          answer: A
          decimals: 2
          unit: V
          slips:
            - value: 2 * A
              why: That takes the measured amplitude as $|c_1|$, which is only half of it.
            - value: V * pi / 2
              why: That assumes a square wave, whose lowest missing harmonic would be the second.
        verify: near(V, 2 * f0 * integrate(f(t) = answer * cos(2 * pi * f0 * t), -0.5 / fz, 0.5 / fz))
        steps:
          - title: Get the duty cycle from the missing line
            text: |
              Harmonic $@{fz}/@{f0} = @{N}$ is the first for which $kd$ is an integer. So in lowest terms $d$ has a denominator of @{N}, and the only such fraction below one half is $1/@{N}$.
          - title: Write the fundamental's amplitude
            text: |
              A real sinusoid combines $c_1$ and $c_{-1}$.
              $$2|c_1| = \frac{2A\sin(\pi/@{N})}{\pi}$$
          - title: Solve for the pulse height
            text: |
              That amplitude is @{V} V, so
              $$A = \frac{@{V}\pi}{2\sin(\pi/@{N})} \approx @{fix(A, 2)}\ \text{V}$$
        takeaway: The gaps in a pulse train's spectrum give its duty cycle, and any one line then gives its height.
      - id: squared-signal
        title: Harmonics after squaring
        skill: 1
        kind: chain
        variants:
          - {C: 3, A: 4, B: 2}
          - {C: 1, A: 6, B: 4}
          - {C: 5, A: 2, B: 6}
        prompt: |
          A squarer gives $y(t) = x^2(t)$ for the input
          $$x(t) = @{C} + @{A}\cos t + @{B}\cos 2t$$
          If $y(t) = \sum c_k e^{jkt}$, what is $c_1$?
        number:
          answer: C * A + A * B / 2
          slips:
            - value: A^2 / 4
              why: That squares the input's own coefficient. Squaring a signal mixes its harmonics with each other.
            - value: C * A
              why: That misses the difference frequency made by multiplying the two cosines.
            - value: 2 * C * A + A * B
              why: That is the amplitude of $\cos t$, and $c_1$ is half of it.
        verify: near(answer, integrate(f(t) = (C + A * cos(t) + B * cos(2 * t))^2 * cos(t), 0, 2 * pi) / (2 * pi))
        steps:
          - title: Find the products that land on the fundamental
            text: |
              A product of cosines has their sum and difference frequencies. Among 0, 1 and 2, a frequency of 1 comes only from 0 with 1, and from 1 with 2.
          - title: Work out those two cross terms
            text: |
              Each appears twice in the square. The first gives $@{2 * C * A}\cos t$, and the second is $@{2 * A * B}\cos t\cos 2t$, which equals
              $$@{A * B}\cos t + @{A * B}\cos 3t$$
          - title: Convert the amplitude to a coefficient
            text: |
              Half of the total belongs to $e^{jt}$.
              $$c_1 = \frac{@{2 * C * A} + @{A * B}}{2} = @{C * A + A * B / 2}$$
        takeaway: A nonlinearity mixes harmonics, so several pairs can feed the same output frequency.
  - id: symmetry-and-properties
    title: Symmetry and Shortcuts
    cards:
      - title: Symmetry removes terms
        text: |
          A real periodic signal is a constant plus cosines and sines. An **even** signal needs no sines, and an **odd** one needs only sines.

          With **half-wave symmetry**, each half period is the negative of the one before:
          $$x(t + T/2) = -x(t)$$
          That leaves only odd-numbered harmonics. It survives any time shift, while evenness and oddness depend on the origin. Subtract the mean before testing, since an offset can hide symmetry. This square wave has only sines, at odd harmonics.
        figures:
          - alt: A square wave is −1 from time −2 to 0, +1 from 0 to 2, and repeats.
            plot: |
              x -4..4 "t" step=1
              y -2..2 "x(t)" step=1
              axes height=110
              line -4,1 -2,1 -2,-1 0,-1 0,1 2,1 2,-1 4,-1
      - title: Work on one exponential at a time
        text: |
          Whatever is done linearly to a signal is done to each term $c_k e^{jk\omega_0 t}$.

          | Signal | Coefficient |
          |---|---|
          | $x(t - t_0)$ | $c_k e^{-jk\omega_0 t_0}$ |
          | $x(-t)$ | $c_{-k}$ |
          | $x'(t)$ | $jk\omega_0 c_k$ |

          A delay of a tenth of a period turns the first harmonic by $-36^\circ$ and the second by $-72^\circ$, with no change in size. A derivative boosts the higher harmonics, and adds $90^\circ$ for every positive $k$.
    problems:
      - id: terms-from-shape
        title: Which terms a waveform needs
        skill: 3
        variants:
          - {pts: '-4,3 -2,-1 0,3 2,-1 4,3', say: 'A triangle wave has peaks of 3 at times −4, 0 and 4, and troughs of −1 at times −2 and 2.', key: co, par: 'What remains is a mirror image about the vertical axis. It is even, so it has cosines and no sines.', half: 'Sliding it by 2 turns each peak into an equal trough, so only odd harmonics remain.'}
          - {pts: '-4,1 -2,3 -2,-1 2,3 2,-1 4,1', say: 'A sawtooth rises from −1 at time −2 to 3 at time 2, drops back, and repeats.', key: sa, par: 'What remains changes sign when it is mirrored. It is odd, so it has sines and no cosines.', half: 'Slid by 2, it still slopes upward, while its negative slopes downward. With no half-wave symmetry, even harmonics appear too.'}
          - {pts: '-4,1 -3,3 -1,-1 1,3 3,-1 4,1', say: 'A triangle wave has peaks of 3 at times −3 and 1, and troughs of −1 at times −1 and 3.', key: so, par: 'What remains changes sign when it is mirrored. It is odd, so it has sines and no cosines.', half: 'Sliding it by 2 turns each peak into an equal trough, so only odd harmonics remain.'}
        prompt: |
          This wave has a period of 4. Apart from a constant, which terms make up its trigonometric Fourier series?
        figures:
          - alt: '@{say}'
            plot: |
              x -4..4 "t" step=1
              y -2..4 "x(t)" step=1
              axes height=140
              line @{pts}
        choice:
          pick: key
          options:
            - id: co
              text: Cosines, at odd harmonics only
              why: Cosines and a constant always make an even wave, and this one is not its own mirror image.
            - id: so
              text: Sines, at odd harmonics only
              why: '@{key == "co" ? "Odd harmonics do not mean an odd signal. This wave is even, so it has no sines." : "Being odd removes the cosines, but it takes half-wave symmetry to remove the even harmonics."}'
            - id: sa
              text: Sines, at odd and even harmonics
              why: With its mean removed, this wave has half-wave symmetry, which rules out even harmonics.
            - id: ca
              text: Cosines, at odd and even harmonics
              why: '@{key == "co" ? "The offset hides a half-wave symmetry, which removes the even harmonics." : "With its mean removed, this wave is odd, so it has no cosines."}'
        steps:
          - title: Take away the mean
            text: |
              The wave swings equally on both sides of 1. Imagine the time axis raised to that level.
          - title: Mirror what is left
            text: |
              @{par}
          - title: Slide it by half a period
            text: |
              @{half}
        takeaway: Mirror symmetry chooses between sines and cosines, and half-wave symmetry chooses the harmonic numbers.
      - id: phase-after-delay
        title: A harmonic's phase after a delay
        skill: 4
        variants:
          - {T: 12, D: 1, k: 3, ph: 20}
          - {T: 20, D: 2, k: 4, ph: 50}
          - {T: 8, D: 1, k: 2, ph: -30}
        prompt: |
          A signal $x(t) = \sum c_k e^{jk\omega_0 t}$ has a fundamental period of @{T} ms, and $c_{@{k}}$ has a phase of $@{ph}^\circ$. The signal is delayed by @{D} ms. What is the new phase of that coefficient, between $-180^\circ$ and $180^\circ$?
        number:
          answer: ph - 360 * k * D / T
          unit: degrees
          slips:
            - value: ph - 360 * D / T
              why: That is the turn for the fundamental. Harmonic @{k} turns @{k} times as far in the same time.
            - value: ph + 360 * k * D / T
              why: Adding phase advances a signal. A delay subtracts it.
        verify: sameFn(f(t) = cos(2 * pi * k * t / T + answer * pi / 180), g(t) = cos(2 * pi * k * (t - D) / T + ph * pi / 180))
        steps:
          - title: Express the delay as an angle of the fundamental
            text: |
              One period is a full turn.
              $$\frac{@{D}}{@{T}} \times 360^\circ = @{360 * D / T}^\circ$$
          - title: Scale it for this harmonic
            text: |
              It turns @{k} times as fast, so the same delay is worth $@{360 * k * D / T}^\circ$.
          - title: Apply it with the right sign
            text: |
              Replacing $t$ with $t - t_0$ multiplies the coefficient by $e^{-jk\omega_0 t_0}$.
              $$@{ph}^\circ - @{360 * k * D / T}^\circ = @{ph - 360 * k * D / T}^\circ$$
        takeaway: A delay subtracts a phase that is proportional to the harmonic number.
      - id: complete-the-wave
        title: A whole wave from a quarter of it
        skill: 3
        kind: chain
        variants:
          - {kind: cosine, s: 1, T: 16, t0: 7, b: 2}
          - {kind: sine, s: -1, T: 16, t0: 5, b: 4}
          - {kind: cosine, s: 1, T: 20, t0: 8, b: 3}
        let:
          u: T / 2 - t0
          v: u^2 + b * u
        prompt: |
          A signal of period @{T} has only **@{kind}** terms in its Fourier series, and only at **odd** harmonics. For $0 < t < @{T / 4}$, it equals $t^2 + @{b}t$. What is $x(@{t0})$?
        number:
          answer: -s * v
          slips:
            - value: s * v
              why: That misses a change of sign. Odd harmonics all reverse after half a period.
            - value: t0^2 + b * t0
              why: The formula holds only in the first quarter of the period.
        verify: 'w(k, t) = s == 1 ? cos(2 * pi * k * t / T) : sin(2 * pi * k * t / T); q = T / 2 - t0; countOf(f(m) = near(answer * w(2 * m + 1, q) + 100, (q^2 + b * q) * w(2 * m + 1, t0) + 100), 0, 9) == 10'
        steps:
          - title: Turn the missing terms into symmetries
            text: |
              Having only @{kind}s makes the signal @{s == 1 ? "even" : "odd"}. Having only odd harmonics gives it half-wave symmetry.
          - title: Step back by half a period
            text: |
              A shift of @{T / 2} reverses the sign.
              $$x(@{t0}) = -x(-@{u})$$
          - title: Mirror into the known quarter
            text: |
              The formula gives $x(@{u}) = @{v}$. The signal is @{s == 1 ? "even" : "odd"}, so $x(-@{u}) = @{s * v}$, and therefore $x(@{t0}) = @{-s * v}$.
        takeaway: With mirror and half-wave symmetry together, a quarter of a period fixes the whole wave.
      - id: cancel-with-a-copy
        title: Adding a delayed copy
        skill: 4
        kind: chain
        variants:
          - {m: 3}
          - {m: 2}
          - {m: 5}
        prompt: |
          A signal $x(t)$ of fundamental period $T$ contains every harmonic. Which harmonics are missing from this sum?
          $$y(t) = x(t) + x(t - T/@{2 * m})$$
        choice:
          show: '$k = @{it}, \ldots$'
          right: {value: '[m, 3 * m, 5 * m]'}
          wrong:
            - value: '[2 * m, 4 * m, 6 * m]'
              why: Those are delayed by whole cycles, so they double. They would vanish if the copy were subtracted.
            - value: '[m, 2 * m, 3 * m]'
              why: Harmonic @{2 * m} is delayed by a full cycle, so its two copies reinforce each other.
            - value: '[1, 3, 5]'
              why: All the odd harmonics cancel only when the delay is half of a period.
        verify: countOf(f(n) = abs(1 + exp(-i * pi * answer[n] / m)) < 1e-9, 1, 3) == 3
        steps:
          - title: Find the coefficients of the delayed copy
            text: |
              Since $\omega_0 T = 2\pi$, the delay multiplies $c_k$ by $e^{-jk\pi/@{m}}$.
          - title: Add the two signals
            text: |
              Coefficients add just as the signals do, giving
              $$c_k\left(1 + e^{-jk\pi/@{m}}\right)$$
          - title: Make the bracket vanish
            text: |
              The exponential must be $-1$, so $k/@{m}$ must be an odd integer. That gives $k = @{m}, @{3 * m}, @{5 * m}$ and so on.
        takeaway: Adding a delayed copy cancels every harmonic that is delayed by an odd number of half cycles.
      - id: triangle-by-derivative
        title: A triangle wave without integration by parts
        skill: 4
        kind: chain
        variants:
          - {H: 6, T: 4, k: 3}
          - {H: 4, T: 8, k: 1}
          - {H: 5, T: 2, k: 3}
        let:
          m: 2 * H / T
          d: 2 * m / (pi * k)
          w: 2 * pi * k / T
        prompt: |
          A triangle wave of period @{T} rises steadily from 0 to @{H} in half a period, and falls back in the other half. A square wave that switches between $\pm B$ has exponential Fourier coefficients of magnitude $2B/(\pi k)$ for positive odd $k$. What is $|c_{@{k}}|$ for the triangle wave?
        number:
          answer: d / w
          decimals: 3
          slips:
            - value: d
              why: That is the coefficient of the triangle's derivative.
            - value: d * w
              why: That differentiates again. Going back from the slope to the wave divides by the frequency.
            - value: d / w / 2
              why: That spreads the rise over a whole period, but it takes only half of one.
        verify: near(answer, abs(2 / T * integrate(f(t) = 2 * H / T * t * cos(2 * pi * k * t / T), 0, T / 2)))
        steps:
          - title: Differentiate to get a familiar wave
            text: |
              The triangle rises by @{H} in a time of @{T / 2}, so its slope is a square wave with $B = @{m}$.
          - title: Find the slope's coefficient
            text: |
              Call it $d_k$. For $k = @{k}$,
              $$|d_k| = \frac{2 \times @{m}}{@{pifrac(k, 1)}} \approx @{fix(d, 4)}$$
          - title: Undo the derivative
            text: |
              Since $d_k = jk\omega_0 c_k$, divide by $k\omega_0 = @{pifrac(2 * k, T)}$.
              $$|c_k| = \frac{@{fix(d, 4)}}{@{fix(w, 4)}} \approx @{fix(d / w, 3)}$$
        takeaway: Differentiate until the wave is one that you know, then divide by the harmonic's frequency to get back.
  - id: power-and-filtering
    title: Power and Filtering
    cards:
      - title: Each harmonic carries its own power
        text: |
          **Parseval's relation** says that the mean square of a periodic signal can be added up in time or in frequency.
          $$P = \frac1T\int_T |x|^2\,dt = \sum_k |c_k|^2$$
          The sum includes negative $k$, so in a real signal every harmonic counts twice and $c_0$ once. With $c_0 = 1$ and $|c_1| = 3$ only, $P = 1 + 2 \times 9 = 19$.

          For the power in infinitely many harmonics, find the total from the waveform and subtract the others.
      - title: A filter scales each harmonic
        text: |
          A stable LTI system multiplies $e^{j\omega t}$ by its **frequency response** $H(j\omega)$. So each $c_k$ becomes $H(jk\omega_0)\,c_k$, and no new frequencies appear. A sinusoid's amplitude is multiplied by $|H|$, and the angle of $H$ is added to its phase.

          If $H = 1/(1 + j\omega)$, a constant passes unchanged. At $\omega = 2$ the gain is $1/\sqrt5$ and the angle is $-63.4^\circ$, so $\cos 2t$ becomes
          $$0.447\cos(2t - 63.4^\circ)$$
    problems:
      - id: power-from-lines
        title: Power from half of a line spectrum
        skill: 5
        variants:
          - {c: [2, 3, 0, 1]}
          - {c: [3, 1, 4, 2]}
          - {c: [1, 4, 2, 0]}
        let:
          S: c[2]^2 + c[3]^2 + c[4]^2
        prompt: |
          The plot gives the magnitudes of a **real** signal's exponential Fourier coefficients for $k \ge 0$. There are no higher harmonics. What is its average power?
        figures:
          - alt: For k from 0 to 3, the magnitudes are @{c}.
            plot: |
              x -0.5..3.5 "k" step=1
              y 0..5 "|c_k|" step=1
              axes height=130
              stem 0,@{c[1]} 1,@{c[2]} 2,@{c[3]} 3,@{c[4]}
        number:
          answer: c[1]^2 + 2 * S
          slips:
            - value: c[1]^2 + S
              why: That leaves out the equal lines at negative $k$.
            - value: 2 * c[1]^2 + 2 * S
              why: That doubles the line at zero, which has no partner.
            - value: c[1]^2 + S / 2
              why: That treats each coefficient as a cosine's amplitude. The amplitude is twice as large.
        verify: near(answer, integrate(f(t) = (c[1] + 2 * c[2] * cos(t) + 2 * c[3] * sin(2 * t) + 2 * c[4] * cos(3 * t + 1))^2, 0, 2 * pi) / (2 * pi))
        steps:
          - title: Restore the other half of the spectrum
            text: |
              A real signal has $|c_{-k}| = |c_k|$, so every line but the one at zero has a twin.
          - title: Add the squares on one side
            text: |
              Phases do not affect power, so the magnitudes are enough.
              $$@{c[2]}^2 + @{c[3]}^2 + @{c[4]}^2 = @{S}$$
          - title: Combine both sides with the mean
            text: |
              By Parseval's relation,
              $$P = @{c[1]}^2 + 2 \times @{S} = @{c[1]^2 + 2 * S}$$
        takeaway: For a real signal, count the squared mean once and every other squared coefficient twice.
      - id: two-terms-through-lowpass
        title: An offset tone through a lowpass filter
        skill: 6
        variants:
          - {K: 15, a: 3, w: 4, C: 2, A: 4}
          - {K: 20, a: 4, w: 3, C: 3, A: 2}
          - {K: 30, a: 6, w: 8, C: 4, A: 3}
        let:
          g: K / hypot(a, w)
          ph: atand(w / a)
        prompt: |
          The input $@{C} + @{A}\cos @{w}t$ is applied for all time to a stable LTI system with
          $$H(j\omega) = \frac{@{K}}{@{a} + j\omega}$$
          What is the output?
        choice:
          show: '$@{it[1]} + @{round(it[2], 1)}\cos(@{w}t @{signed(fix(it[3], 1))}^\circ)$'
          right: {value: '[C * K / a, A * g, -ph]'}
          wrong:
            - value: '[C * g, A * g, -ph]'
              why: That uses the gain at @{w} rad/s for the constant too, but its frequency is zero.
            - value: '[C * K / a, A * g, ph]'
              why: That is the angle of the denominator. Dividing by it subtracts the angle.
            - value: '[C * K / a, A * K / (a + w), -ph]'
              why: That adds @{a} and @{w} directly. Real and imaginary parts combine as the sides of a right triangle.
        verify: 'y(t) = answer[1] + answer[2] * cos(w * t + answer[3] * pi / 180); near(slope(y, 0.3) + a * y(0.3), K * (C + A * cos(w * 0.3)), 0.0001) and near(slope(y, 1) + a * y(1), K * (C + A * cos(w)), 0.0001)'
        steps:
          - title: Pass the constant at its own frequency
            text: |
              At $\omega = 0$ the gain is $@{K}/@{a} = @{K / a}$, so the constant becomes @{C * K / a}.
          - title: Evaluate the response at the tone
            text: |
              $$|H| = \frac{@{K}}{\sqrt{@{a}^2 + @{w}^2}} = @{g}$$
              The denominator's angle is $\arctan(@{w}/@{a})$, so $H$ has an angle of $-@{fix(ph, 1)}^\circ$.
          - title: Add the two responses
            text: |
              The tone's amplitude becomes $@{A} \times @{g} = @{A * g}$, so the output is
              $$@{C * K / a} + @{A * g}\cos(@{w}t - @{fix(ph, 1)}^\circ)$$
        takeaway: Each term of a periodic input gets the gain and phase of its own frequency.
      - id: pick-out-a-harmonic
        title: A square wave through a bandpass filter
        skill: 6
        kind: chain
        variants:
          - {A: 5, T: 0.5, lo: 5, hi: 9, k: 3, ev: 4}
          - {A: 12, T: 0.25, lo: 14, hi: 22, k: 5, ev: 4}
          - {A: 9, T: 0.2, lo: 8, hi: 17, k: 3, ev: 2}
        prompt: |
          A square wave spends equal times at 0 V and @{A} V, with a period of @{T} ms. An ideal filter passes only @{lo} kHz to @{hi} kHz, with a gain of 1. What is the peak amplitude of the output?
        number:
          answer: 2 * A / (pi * k)
          decimals: 2
          unit: V
          slips:
            - value: A / (pi * k)
              why: That is one exponential's coefficient. The real sinusoid has twice that amplitude.
            - value: 4 * A / (pi * k)
              why: That is for a wave that swings from $-@{A}$ V to @{A} V, twice as far as this one.
        verify: 'near(answer, sumOf(f(n) = n / T > lo and n / T < hi ? 2 * abs(A * (1 - exp(-i * pi * n)) / (2 * pi * i * n)) : 0, 1, 30))'
        steps:
          - title: List the harmonics inside the band
            text: |
              The fundamental is $1/@{T} = @{1 / T}$ kHz. Only harmonics @{min(k, ev)} and @{max(k, ev)}, at @{min(k, ev) / T} and @{max(k, ev) / T} kHz, can pass.
          - title: See which of them the wave contains
            text: |
              A duty cycle of one half removes the even harmonics. Only $k = @{k}$ is left, with $|c_k| = A/(\pi k)$.
          - title: Rebuild the real sinusoid
            text: |
              The lines at positive and negative frequency both pass.
              $$\frac{2 \times @{A}}{@{k}\pi} \approx @{fix(2 * A / (pi * k), 2)}\ \text{V}$$
        takeaway: A filter can select only those harmonics that the input's symmetry allows.
      - id: power-in-the-rest
        title: Power above the fundamental
        skill: 5
        kind: chain
        variants:
          - {A: 4, d: 0.25}
          - {A: 10, d: 0.2}
          - {A: 5, d: 0.4}
        let:
          P: A^2 * d
          c1: A * sin(pi * d) / pi
          rest: P - (A * d)^2 - 2 * c1^2
        prompt: |
          A pulse train equals @{A} for one stretch lasting @{100 * d}% of each period, and is zero for the rest. What percentage of its total average power lies in the second and higher harmonics?
        number:
          answer: 100 * rest / P
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * (rest + c1^2) / P
              why: That removes $c_1$ but leaves its partner $c_{-1}$ among the higher harmonics.
            - value: 100 * (rest + (A * d)^2) / P
              why: That leaves in the power of the mean value.
            - value: 100 - 100 * rest / P
              why: That is the share in the mean and the fundamental.
        verify: near(answer / 100 * d, sumOf(f(k) = 2 * (sin(pi * k * d) / (pi * k))^2, 2, 3000), 0.003)
        steps:
          - title: Get the total power from the waveform
            text: |
              This avoids an infinite sum. The square is @{A^2} for a fraction @{d} of the time, so $P = @{P}$.
          - title: Find the lowest coefficients
            text: |
              The mean is $c_0 = @{A * d}$, and the fundamental has
              $$|c_1| = \frac{@{A}\sin(@{d}\pi)}{\pi} \approx @{fix(c1, 4)}$$
          - title: Subtract their power
            text: |
              The fundamental counts twice, for $k = \pm1$.
              $$@{P} - @{A * d}^2 - 2 \times @{fix(c1, 4)}^2 \approx @{fix(rest, 3)}$$
              That is @{fix(100 * rest / P, 1)}% of the total of @{P}.
        takeaway: Find the power in a spectrum's tail by subtracting its first few lines from the time-domain total.
      - id: power-after-a-filter
        title: Output power from a differential equation
        skill: 6
        kind: chain
        variants:
          - {a: 2, C: 3, A: 4, B: 10, w: 2}
          - {a: 3, C: 2, A: 10, B: 6, w: 1}
          - {a: 4, C: 5, A: 8, B: 5, w: 4}
        let:
          g1: w^2 / (a^2 + w^2)
          g3: 9 * w^2 / (a^2 + 9 * w^2)
          P: A^2 / 2 * g1 + B^2 / 2 * g3
        prompt: |
          A stable system obeys $y' + @{a}y = x'$. What is the average power of its steady-state output for this input?
          $$x(t) = @{C} + @{A}\cos @{coef(w, "t")} + @{B}\sin @{3 * w}t$$
        number:
          answer: round(P, 6)
          slips:
            - value: P + C^2
              why: That lets the constant through, but its derivative is zero and it drives nothing.
            - value: A^2 / 2 * sqrt(g1) + B^2 / 2 * sqrt(g3)
              why: That multiplies each power by $|H|$. Power scales with $|H|^2$.
            - value: 2 * P
              why: That adds the squared amplitudes. A sinusoid's power is half of its squared amplitude.
        verify: 'y(t) = re(A * (1 - a / (a + i * w)) * exp(i * w * t)) + im(B * (1 - a / (a + 3 * i * w)) * exp(3 * i * w * t)); near(answer, sumOf(f(k) = y(2 * pi * k / (40 * w))^2, 1, 40) / 40)'
        steps:
          - title: Turn the equation into a frequency response
            text: |
              Each derivative multiplies a harmonic by $j\omega$, so $H = j\omega/(@{a} + j\omega)$.
              $$|H|^2 = \frac{\omega^2}{@{a^2} + \omega^2}$$
          - title: Find the power gain for each term
            text: |
              It is 0 for the constant. At @{w} and @{3 * w} rad/s, it is
              $$\frac{@{w^2}}{@{a^2 + w^2}} = @{g1} \qquad \frac{@{9 * w^2}}{@{a^2 + 9 * w^2}} = @{g3}$$
          - title: Weight and add the input powers
            text: |
              The tones bring powers of @{A^2 / 2} and @{B^2 / 2}, and their phases do not matter.
              $$@{A^2 / 2} \times @{g1} + @{B^2 / 2} \times @{g3} = @{round(P, 6)}$$
        takeaway: Output power is the sum of each input harmonic's power times the squared gain at its frequency.
