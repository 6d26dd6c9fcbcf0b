skills:
  - Transform pulses, exponentials and sinusoids
  - Get new transform pairs by shifting, scaling and duality
  - Filter a signal by multiplying spectra
  - Find the energy in a band of frequencies
  - Measure a filter's bandwidth and group delay
  - Follow a spectrum through amplitude modulation
lessons:
  - id: transform-pairs
    title: Transform Pairs
    cards:
      - title: A continuous spectrum
        text: |
          The **Fourier transform** describes a signal as a blend of all frequencies $\omega$, in rad/s. Both integrals run over the whole axis.
          $$X(j\omega) = \int x(t)\,e^{-j\omega t}\,dt$$
          $$x(t) = \frac{1}{2\pi}\int X(j\omega)\,e^{j\omega t}\,d\omega$$
          So $X(0)$ is the area under the signal, and $x(0)$ is the area under the spectrum divided by $2\pi$. A pulse of height 1 on $|t| < T$ gives $2\sin(\omega T)/\omega$, shown here for $T = 1$.
        figures:
          - alt: The spectrum peaks at 2 at zero frequency, and crosses zero at the other multiples of pi, with shrinking lobes.
            plot: |
              x -3*pi..3*pi "ω" radians
              y -1..3 "X(jω)" step=1
              axes height=110
              fn 2*sin(x + 0.00001)/(x + 0.00001)
      - title: Pairs to know
        text: |
          For $a > 0$, these pairs follow from the two integrals.

          | Signal | Transform |
          |---|---|
          | $e^{-at}u(t)$ | $1/(a + j\omega)$ |
          | $\delta(t)$ | $1$ |
          | $e^{j\omega_0 t}$ | $2\pi\delta(\omega - \omega_0)$ |

          The transform is linear. A cosine is half of $e^{j\omega_0 t}$ plus half of $e^{-j\omega_0 t}$, so its spectrum is two impulses, each of area $\pi$, at $\pm\omega_0$. A constant is the case $\omega_0 = 0$.
      - title: New pairs from old
        text: |
          A delay adds a phase slope without changing any magnitude. Compressing time makes the spectrum wider and lower, and $a = -1$ reverses both.
          $$\begin{aligned} x(t - t_0) &\leftrightarrow e^{-j\omega t_0}X(j\omega) \\ x(at) &\leftrightarrow \tfrac{1}{|a|}X(j\omega/a) \end{aligned}$$
          **Duality** lets a pair be read backward. A time signal with the shape of $X$ has the transform $2\pi\,x(-\omega)$. Since an impulse has a flat spectrum of 1, a flat signal of 1 has the spectrum $2\pi\delta(\omega)$.
    problems:
      - id: four-spectra
        title: Four signals and their spectra
        skill: 1
        variants:
          - {a: 3}
          - {a: 5}
        prompt: |
          Match each signal to its Fourier transform, $\int x(t)e^{-j\omega t}\,dt$.
        match:
          - left: $e^{-@{a}t}u(t)$
            right: $1/(@{a} + j\omega)$
            why: The integral of $e^{-(@{a} + j\omega)t}$ from zero onward is one over that rate.
          - left: $e^{@{a}t}u(-t)$
            right: $1/(@{a} - j\omega)$
            why: This is the decay reversed in time, which reverses the frequency axis.
          - left: $e^{-@{a}|t|}$
            right: $@{2 * a}/(@{a^2} + \omega^2)$
            why: It is the sum of both one-sided exponentials, and their imaginary parts cancel.
          - left: $e^{-j@{a}t}$
            right: $2\pi\delta(\omega + @{a})$
            why: It never decays, and holds only the frequency $-@{a}$.
        steps:
          - title: Separate decay from rotation
            text: |
              The exponent with a $j$ gives a pure rotation, whose spectrum is one impulse at $\omega = -@{a}$. The other signals have finite areas and smooth spectra.
          - title: Transform the one-sided signals
            text: |
              The decay for $t > 0$ gives $1/(@{a} + j\omega)$. Replacing $t$ with $-t$ replaces $\omega$ with $-\omega$, giving $1/(@{a} - j\omega)$.
          - title: Join the two sides
            text: |
              Over a common denominator,
              $$\frac{1}{@{a} + j\omega} + \frac{1}{@{a} - j\omega} = \frac{@{2 * a}}{@{a^2} + \omega^2}$$
        takeaway: Reversing a signal reverses its spectrum, so a real, even signal has a real, even transform.
      - id: stepped-pulse
        title: The spectrum of a two-tier pulse
        skill: 1
        variants:
          - {lo: 1, hi: 4}
          - {lo: 3, hi: 5}
          - {lo: 2, hi: 5}
        prompt: |
          The pulse is zero outside the part shown. What is its Fourier transform, $\int x(t)e^{-j\omega t}\,dt$, at $\omega = \pi/2$?
        figures:
          - alt: The pulse has height @{hi} from time −1 to 1, and height @{lo} over the rest of the span from −3 to 3.
            plot: |
              x -4..4 "t" step=1
              y 0..6 "x(t)" step=1
              axes height=150
              line -4,0 -3,0 -3,@{lo} -1,@{lo} -1,@{hi} 1,@{hi} 1,@{lo} 3,@{lo} 3,0 4,0
        number:
          answer: 4 / pi * (hi - 2 * lo)
          decimals: 2
          slips:
            - value: 4 / pi * (hi - lo)
              why: That gives the narrow pulse the full height of @{hi}, but it stands on a base of @{lo}.
            - value: 4 / pi * hi
              why: That adds the magnitudes of two spectra. The wide pulse's is negative at this frequency.
        verify: near(answer, 2 * integrate(f(t) = hi * cos(pi * t / 2), 0, 1) + 2 * integrate(g(t) = lo * cos(pi * t / 2), 1, 3))
        steps:
          - title: Stack two centered rectangles
            text: |
              The base has height @{lo} on $|t| < 3$. On top of it is a pulse of height @{hi - lo} on $|t| < 1$.
          - title: Transform a unit pulse of each width
            text: |
              Each gives $2\sin(\omega T)/\omega$. For $T = 3$ and then $T = 1$:
              $$\frac{2\sin(3\pi/2)}{\pi/2} = -\frac{4}{\pi}$$
              $$\frac{2\sin(\pi/2)}{\pi/2} = \frac{4}{\pi}$$
          - title: Weight by the heights and add
            text: |
              The two spectra partly cancel here.
              $$\frac{4}{\pi}(@{hi - lo} - @{lo}) \approx @{fix(4 / pi * (hi - 2 * lo), 2)}$$
        takeaway: Split a shape into rectangles, and add their transforms with their signs.
      - id: scale-and-delay
        title: A compressed and shifted signal
        skill: 2
        variants:
          - {a: 2, b: 6}
          - {a: 3, b: 12}
          - {a: 4, b: 8}
        prompt: |
          The signal $x(t)$ has the Fourier transform $X(j\omega)$. What is the transform of $x(@{a}t - @{b})$?
        choice:
          right:
            value: '[1 / a, 1 / a, b / a]'
            text: $\frac{1}{@{a}}X(j\omega/@{a})\,e^{-j@{b / a}\omega}$
          wrong:
            - value: '[1 / a, 1 / a, b]'
              text: $\frac{1}{@{a}}X(j\omega/@{a})\,e^{-j@{b}\omega}$
              why: That takes the delay as @{b}, but the compression shortens it to @{b / a}.
            - value: '[a, a, b / a]'
              text: $@{a}X(j@{a}\omega)\,e^{-j@{b / a}\omega}$
              why: That narrows the spectrum, as stretching the signal would.
            - value: '[1, 1 / a, b / a]'
              text: $X(j\omega/@{a})\,e^{-j@{b / a}\omega}$
              why: That keeps the value at zero frequency, although the signal's area has shrunk.
        verify: 'X(w) = 1 / (1 + i * w); near(answer[1] * X(answer[2]) * exp(-i * answer[3]), integrate(f(t) = exp(b - a * t) * cos(t), b / a, 20) - i * integrate(g(t) = exp(b - a * t) * sin(t), b / a, 20), 0.0001)'
        steps:
          - title: Factor the argument to expose the delay
            text: |
              Since $@{a}t - @{b} = @{a}(t - @{b / a})$, this is $x(@{a}t)$ delayed by @{b / a}.
          - title: Apply the compression
            text: |
              Every frequency rises by a factor of @{a}, and the area falls by the same factor.
              $$x(@{a}t) \leftrightarrow \tfrac{1}{@{a}}X(j\omega/@{a})$$
          - title: Apply the delay
            text: |
              It multiplies that spectrum by a linear phase.
              $$\tfrac{1}{@{a}}X(j\omega/@{a})\,e^{-j@{b / a}\omega}$$
        takeaway: Factor out the time scale before reading off a delay.
      - id: bell-by-duality
        title: A transform that is hard to integrate
        skill: 2
        kind: chain
        variants:
          - {K: 6, a: 2, w: 0.5}
          - {K: 12, a: 3, w: 0.5}
          - {K: 20, a: 4, w: 0.2}
        prompt: |
          What is the Fourier transform, $\int x(t)e^{-j\omega t}\,dt$, of this signal at $\omega = -@{w}$?
          $$x(t) = \frac{@{K}}{@{a^2} + t^2}$$
        number:
          answer: K * pi / a * exp(-a * w)
          decimals: 2
          slips:
            - value: K / (2 * a) * exp(-a * w)
              why: That swaps time and frequency without the factor of $2\pi$ that duality brings.
            - value: K * pi / a * exp(a * w)
              why: That drops the absolute value in the exponent. The spectrum decays in both directions.
        verify: near(answer, sumOf(f(n) = K / (a^2 + n^2) * cos(w * n), -3000, 3000), 0.001)
        steps:
          - title: Find a known spectrum with this shape
            text: |
              A two-sided exponential has one.
              $$e^{-@{a}|t|} \leftrightarrow \frac{@{2 * a}}{@{a^2} + \omega^2}$$
          - title: Exchange time and frequency
            text: |
              Duality multiplies by $2\pi$. Its reversal has no effect on an even function.
              $$\frac{@{2 * a}}{@{a^2} + t^2} \leftrightarrow 2\pi e^{-@{a}|\omega|}$$
          - title: Match the numerator and evaluate
            text: |
              Our signal is $@{K}/@{2 * a}$ times as large, so $X = @{K / a}\pi e^{-@{a}|\omega|}$.
              $$@{K / a}\pi e^{-@{a * w}} \approx @{fix(K * pi / a * exp(-a * w), 2)}$$
        takeaway: When a time signal looks like a familiar spectrum, duality gives its transform without an integral.
      - id: peak-from-spectrum
        title: A pulse's peak from its spectrum
        skill: 2
        kind: chain
        variants:
          - {H: 4, W: 3, D: 2}
          - {H: 2, W: 5, D: 3}
          - {H: 4, W: 4, D: 5}
        prompt: |
          The plot shows the whole magnitude of $X(j\omega) = \int x(t)e^{-j\omega t}\,dt$. Its phase is $+@{D}\omega$ radians. How large is the peak of $x(t)$, and when does it occur?
        figures:
          - alt: The magnitude is a triangle of height @{H} at zero frequency, falling to zero at plus and minus @{W} radians per second.
            plot: |
              x -6..6 "ω (rad/s)" step=1
              y 0..5 "|X(jω)|" step=1
              axes height=130
              line -@{W},0 0,@{H} @{W},0
        choice:
          show: '$@{it[1]}/\pi$, at $t = @{it[2]}$'
          right: {value: '[H * W / 2, -D]'}
          wrong:
            - value: '[H * W / 2, D]'
              why: A delay makes the phase fall with frequency. This phase rises, so it is an advance.
            - value: '[H * W / 4, -D]'
              why: That integrates over positive frequencies only.
            - value: '[H * W / 2, 0]'
              why: That ignores the phase, which decides when the components line up.
        verify: 's(w) = H * (1 - w / W) * cos(w * (D + answer[2])); near(answer[1] / pi, 2 * integrate(s, 0, W) / (2 * pi))'
        steps:
          - title: Read the phase as a shift in time
            text: |
              Let $g(t)$ have the triangle as its spectrum, with no phase. The factor $e^{j@{D}\omega}$ makes $x(t) = g(t + @{D})$.
          - title: Find when all the components line up
            text: |
              The spectrum of $g$ is never negative, so all its cosines peak together at time zero. For $x$, that happens at $t = -@{D}$.
          - title: Add up the components at that moment
            text: |
              The inverse transform reduces to the triangle's area over $2\pi$.
              $$\frac{\frac12 \times @{2 * W} \times @{H}}{2\pi} = \frac{@{H * W / 2}}{\pi}$$
        takeaway: A linear phase sets when a pulse arrives, and the magnitude sets its shape.
  - id: filtering-and-energy
    title: Filtering and Energy
    cards:
      - title: Convolution becomes multiplication
        text: |
          An LTI system multiplies the input's spectrum by its frequency response, the transform of $h(t)$.
          $$Y(j\omega) = H(j\omega)\,X(j\omega)$$
          Any two of these give the third. If $e^{-t}u(t)$ enters a filter with $H = 1/(2 + j\omega)$, partial fractions split the product into
          $$\frac{1}{1 + j\omega} - \frac{1}{2 + j\omega}$$
          So the output is $(e^{-t} - e^{-2t})u(t)$.

          An **ideal lowpass** filter has $H = 1$ for $|\omega| < W$ and 0 elsewhere. Its impulse response is $\sin(Wt)/(\pi t)$.
      - title: Energy has a spectrum too
        text: |
          By **Parseval's relation**, the energy $\int |x|^2\,dt$ can be found in frequency instead.
          $$E = \frac{1}{2\pi}\int |X(j\omega)|^2\,d\omega$$
          For the energy in a band, integrate over that band at both positive and negative frequencies. If $|X| = 3$ for $|\omega| < \pi$, that band holds $9 \times 2\pi/(2\pi) = 9$. Decaying exponentials need this integral:
          $$\int_0^W \frac{d\omega}{a^2 + \omega^2} = \frac1a\arctan\frac{W}{a}$$
    problems:
      - id: sinc-through-sinc
        title: Convolving two sinc pulses
        skill: 3
        variants:
          - {A: 3, a: 7, B: 2, b: 4}
          - {A: 5, a: 3, B: 3, b: 8}
          - {A: 2, a: 9, B: 4, b: 5}
        prompt: |
          An LTI system has this input and impulse response.
          $$x(t) = \frac{@{A}\sin @{a}t}{\pi t} \qquad h(t) = \frac{@{B}\sin @{b}t}{\pi t}$$
          What is its output?
        choice:
          show: '$@{it[1]}\sin(@{it[2]}t)/(\pi t)$'
          right: {value: '[A * B, min(a, b)]'}
          wrong:
            - value: '[A * B, a + b]'
              why: Bandwidths add when signals are multiplied in time. Here they are convolved.
            - value: '[A * B, max(a, b)]'
              why: Above @{min(a, b)} rad/s one of the two spectra is zero, so their product is too.
            - value: '[A + B, min(a, b)]'
              why: That adds the heights of the spectra. A filter's gain multiplies its input.
        verify: near(answer[1] * answer[2] / pi, 0.2 * sumOf(f(n) = A * B * sin(a * (n - 0.5) / 10) * sin(b * (n - 0.5) / 10) / (pi * (n - 0.5) / 10)^2, 1, 2000), 0.001)
        steps:
          - title: Move both signals to the frequency domain
            text: |
              Each is a rectangle there. The input has height @{A} for $|\omega| < @{a}$, and the system has gain @{B} for $|\omega| < @{b}$.
          - title: Multiply the spectra
            text: |
              The product is nonzero only where both are. It has height $@{A} \times @{B} = @{A * B}$ for $|\omega| < @{min(a, b)}$.
          - title: Transform the rectangle back
            text: |
              The same pair applies in reverse.
              $$y(t) = \frac{@{A * B}\sin @{min(a, b)}t}{\pi t}$$
        takeaway: Two sinc pulses convolve to a sinc with the narrower of their two bandwidths.
      - id: energy-in-a-band
        title: Energy between two frequencies
        skill: 4
        variants:
          - {p: 4, q: 2, lo: 1, hi: 4}
          - {p: 3, q: 1, lo: 1, hi: 4}
          - {p: 2, q: 3, lo: 1.5, hi: 3}
        let:
          S: p^2 * (2 - lo) + q^2 * (hi - 2)
        prompt: |
          The plot shows the magnitude of $X(j\omega) = \int x(t)e^{-j\omega t}\,dt$. How much of the signal's energy lies in the band $@{lo} < |\omega| < @{hi}$?
        figures:
          - alt: The magnitude is @{p} for frequencies within 2 of zero, @{q} from there out to 5 on each side, and zero beyond.
            plot: |
              x -6..6 "ω (rad/s)" step=1
              y 0..5 "|X(jω)|" step=1
              axes height=130
              line -5,0 -5,@{q} -2,@{q} -2,@{p} 2,@{p} 2,@{q} 5,@{q} 5,0
        number:
          answer: S / pi
          decimals: 2
          slips:
            - value: S / (2 * pi)
              why: That leaves out the matching band at negative frequencies.
            - value: 2 * S
              why: An integral over radians per second must be divided by $2\pi$.
            - value: (p * (2 - lo) + q * (hi - 2)) / pi
              why: That integrates the magnitude without squaring it.
        verify: 'g(w) = w > lo and w < hi ? (w < 2 ? p : q)^2 : 0; near(answer, sumOf(f(n) = g(abs(n + 0.5) / 10), -60, 59) / (20 * pi))'
        steps:
          - title: Split the band where the level changes
            text: |
              On the positive side, $|X| = @{p}$ from @{lo} to 2, and $|X| = @{q}$ from 2 to @{hi}.
          - title: Find the area under the squared magnitude
            text: |
              Each part is a rectangle.
              $$@{p}^2 \times @{2 - lo} + @{q}^2 \times @{hi - 2} = @{S}$$
          - title: Convert the area into energy
            text: |
              Double it for the negative side, and use Parseval's factor.
              $$E = \frac{2 \times @{S}}{2\pi} \approx @{fix(S / pi, 2)}$$
        takeaway: Band energy is the two-sided area under the squared spectrum, divided by two pi.
      - id: recover-the-input
        title: The input behind a measured output
        skill: 3
        kind: chain
        variants:
          - {a: 7, p: 2, q: 4}
          - {a: 5, p: 3, q: 8}
          - {a: 9, p: 2, q: 5}
        prompt: |
          A sensor has the frequency response $1/(@{a} + j\omega)$. Its output is
          $$y(t) = (e^{-@{p}t} - e^{-@{q}t})\,u(t)$$
          What was its input for $t > 0$?
        choice:
          show: '$@{frac(it[1])}e^{-@{p}t} @{signed(frac(it[2]))}e^{-@{q}t}$'
          right: {value: '[a - p, q - a]'}
          wrong:
            - value: '[a, -a]'
              why: That undoes only the gain at zero frequency. The gain is different at other frequencies.
            - value: '[a + p, -a - q]'
              why: That evaluates the numerator at $j\omega = @{p}$ and @{q}. The denominators vanish at their negatives.
            - value: '[1 / (a - p), 1 / (q - a)]'
              why: Those weights come from multiplying by the response again. Recovering an input divides by it.
        verify: 'y(t) = exp(-p * t) - exp(-q * t); near(answer * [exp(-p * 0.1), exp(-q * 0.1)], slope(y, 0.1) + a * y(0.1), 0.0001)'
        steps:
          - title: Transform the output into one fraction
            text: |
              Subtracting $1/(@{q} + j\omega)$ from $1/(@{p} + j\omega)$ gives
              $$Y = \frac{@{q - p}}{(@{p} + j\omega)(@{q} + j\omega)}$$
          - title: Divide out the sensor
            text: |
              Since $Y = HX$, the input's spectrum is
              $$X = \frac{@{q - p}(@{a} + j\omega)}{(@{p} + j\omega)(@{q} + j\omega)}$$
          - title: Split it into simple terms
            text: |
              Cover each factor of the denominator, and evaluate the rest at $j\omega = -@{p}$ and $-@{q}$ in turn.
              $$X = \frac{@{a - p}}{@{p} + j\omega} + \frac{@{q - a}}{@{q} + j\omega}$$
              These numerators are the weights of $e^{-@{p}t}$ and $e^{-@{q}t}$.
        takeaway: Dividing the output's spectrum by the frequency response undoes a convolution.
      - id: band-for-most-energy
        title: How much bandwidth a decay needs
        skill: 4
        kind: chain
        variants:
          - {a: 4, p: 90}
          - {a: 10, p: 80}
          - {a: 3, p: 95}
        let:
          W: a * tan(pi * p / 200)
        prompt: |
          The signal $5e^{-@{a}t}u(t)$ passes through an ideal lowpass filter with a gain of 1. What cutoff frequency lets exactly @{p}% of its energy through?
        number:
          answer: W
          significant: 3
          unit: rad/s
          slips:
            - value: a * tan(p / 100)
              why: That sets the arctangent equal to the fraction itself. Its full range is $\pi/2$, not 1.
            - value: a * sqrt(p / (100 - p))
              why: That is where the energy density has fallen by @{p}%, not where @{p}% of its area is enclosed.
        verify: near(integrate(f(w) = abs(5 / (a + i * w))^2, 0, answer) / pi, p / 100 * integrate(g(t) = 25 * exp(-2 * a * t), 0, Infinity))
        steps:
          - title: Find how the energy is spread over frequency
            text: |
              The transform is $5/(@{a} + j\omega)$, so
              $$|X|^2 = \frac{25}{@{a^2} + \omega^2}$$
          - title: Integrate up to the cutoff
            text: |
              Taking both sides and dividing by $2\pi$ gives
              $$E(W) = \frac{25}{@{a}\pi}\arctan\frac{W}{@{a}}$$
          - title: Compare with the whole spectrum
            text: |
              With no cutoff, the arctangent reaches $\pi/2$. It must reach @{p}% of that, which is $@{0.9 * p}^\circ$.
              $$W = @{a}\tan(@{0.9 * p}^\circ) \approx @{sig(W, 3)}\ \text{rad/s}$$
        takeaway: A sudden jump gives a slowly fading spectrum, so the last few percent of its energy need a lot of bandwidth.
      - id: energy-after-a-lag
        title: Energy that survives a first-order filter
        skill: 4
        kind: chain
        variants:
          - {A: 4, a: 1, b: 3}
          - {A: 10, a: 2, b: 3}
          - {A: 12, a: 2, b: 4}
        let:
          K: A^2 * b^2
          M: K / (b^2 - a^2)
        prompt: |
          The signal $@{A}e^{@{coef(-a, "t")}}u(t)$ enters a filter with
          $$H(j\omega) = \frac{@{b}}{@{b} + j\omega}$$
          What is the total energy of the output?
        number:
          answer: M * (1 / (2 * a) - 1 / (2 * b))
          slips:
            - value: A^2 / (2 * a)
              why: That is the input's energy. The gain is 1 only at zero frequency.
            - value: A^2 / (2 * a) * b / 2
              why: That multiplies the energies of the input and the impulse response. Their spectra must be multiplied before integrating.
            - value: A^2 / (a * pi) * atan(b / a)
              why: That replaces the filter with an ideal one that cuts off at @{b} rad/s.
        verify: 's = ode(f(t, y) = [b * (A * exp(-a * t) - y[1]), y[1]^2], 0, [0, 0], 12); near(answer, s[2], 0.0001)'
        steps:
          - title: Multiply the squared magnitudes
            text: |
              The input's spectrum is $@{A}/(@{a} + j\omega)$, and $|Y|^2 = |H|^2|X|^2$.
              $$|Y|^2 = \frac{@{K}}{(@{a^2} + \omega^2)(@{b^2} + \omega^2)}$$
          - title: Split the product into terms that can be integrated
            text: |
              The two factors differ by the constant @{b^2 - a^2}, so this equals
              $$@{M}\left(\frac{1}{@{a^2} + \omega^2} - \frac{1}{@{b^2} + \omega^2}\right)$$
          - title: Integrate over all frequencies
            text: |
              The area under $1/(c^2 + \omega^2)$ is $\pi/c$, and dividing by $2\pi$ leaves $1/(2c)$.
              $$E = @{M}\left(\frac{1}{@{2 * a}} - \frac{1}{@{2 * b}}\right) = @{round(M * (1 / (2 * a) - 1 / (2 * b)), 6)}$$
        takeaway: A filter reshapes the energy spectrum by its squared gain, so multiply first and integrate afterward.
  - id: bandwidth-and-modulation
    title: Bandwidth, Delay and Modulation
    cards:
      - title: Two numbers from a frequency response
        text: |
          A lowpass filter's **half-power bandwidth** is the frequency at which $|H|^2$ falls to half of its value at zero. For $1/(5 + j\omega)$ it is 5 rad/s. Responses in cascade multiply.

          The **group delay** is how long the envelope of a narrowband signal is held up. It depends on the slope of the phase $\theta$, in radians:
          $$\tau_g = -\frac{d\theta}{d\omega}$$
          A phase that falls by $360^\circ$ for every kilohertz means a delay of 1 ms.
      - title: A carrier moves the spectrum
        text: |
          Multiplying a signal by $\cos\omega_c t$ replaces its spectrum with two copies of **half** the height, centered on $\pm\omega_c$. Where the copies overlap, they add. For a single tone, this is the identity
          $$\begin{aligned} \cos a\cos b = {}& \tfrac12\cos(a - b) \\ &+ \tfrac12\cos(a + b) \end{aligned}$$
          Ordinary **AM** adds a constant to the message first, which leaves a line at the carrier. A receiver can multiply by the carrier again and keep only the copy that returns to zero frequency.
        figures:
          - alt: A solid triangle of height 2 is centered on zero. Two dashed triangles of height 1 are centered on minus 4 and 4.
            plot: |
              x -6..6 "ω" step=2
              y 0..3 "Spectrum" step=1
              axes height=100 legend
              line -1,0 0,2 1,0 "Message"
              line -5,0 -4,1 -3,0 "Modulated" dashed
              line 3,0 4,1 5,0 "Modulated" dashed
    problems:
      - id: am-lines
        title: The lines in an AM signal
        skill: 6
        variants:
          - {C: 10, A: 6, B: 2, f1: 2, f2: 5, fc: 100}
          - {C: 14, A: 4, B: 8, f1: 3, f2: 4, fc: 600}
        prompt: |
          A message is the sum of a @{f1} kHz cosine of amplitude @{A} V and a @{f2} kHz cosine of amplitude @{B} V. A constant @{C} V is added, and the total is multiplied by a @{fc} kHz cosine of amplitude 1. Match each frequency to its amplitude in the result.
        match:
          - left: '@{fc} kHz'
            right: '@{C} V'
            why: The constant simply scales the carrier, and is not split.
          - left: '@{fc + f1} kHz'
            right: '@{A / 2} V'
            why: This is the upper of the two lines that share the @{f1} kHz tone.
          - left: '@{fc - f2} kHz'
            right: '@{B / 2} V'
            why: This is the lower of the two lines that share the @{f2} kHz tone.
          - left: '@{f1} kHz'
            right: 0 V
            why: The whole message has moved up beside the carrier.
        steps:
          - title: Multiply out one term at a time
            text: |
              The constant times the carrier is a @{fc} kHz cosine of amplitude @{C} V.
          - title: Split each product of cosines
            text: |
              Each gives half of its amplitude to the sum frequency and half to the difference. That is @{A / 2} V at @{fc - f1} and @{fc + f1} kHz, and @{B / 2} V at @{fc - f2} and @{fc + f2} kHz.
          - title: Check what remains at low frequencies
            text: |
              These five lines account for every term, so nothing is left at @{f1} kHz.
        takeaway: In AM, each message tone becomes two lines of half its amplitude, one on each side of the carrier.
      - id: delay-from-phase-plot
        title: How long an envelope is held up
        skill: 5
        variants:
          - {p: 90, q: 270}
          - {p: 90, q: 450}
          - {p: 180, q: 450}
        prompt: |
          A filter has a constant gain and the phase shown. A long, smooth burst at 5 kHz passes through it, with its spectrum between 4.8 and 5.2 kHz. By how much is the burst's **envelope** delayed?
        figures:
          - alt: The phase falls in straight pieces from 0 at 0 kHz to −@{p} degrees at 4 kHz, −@{q} degrees at 6 kHz and −540 degrees at 10 kHz.
            plot: |
              x 0..10 "f (kHz)" step=2
              y -540..0 "Phase (°)" step=90
              line 0,0 4,-@{p} 6,-@{q} 10,-540
        number:
          answer: (q - p) / 720 * 1000
          unit: μs
          slips:
            - value: (p + q) / 2 / 360 / 5 * 1000
              why: That divides the phase at 5 kHz by the frequency, which gives the carrier's phase delay.
            - value: (q - p) / 720 * 1000 * 2 * pi
              why: That divides radians by hertz. Use radians with rad/s, or cycles with hertz.
        verify: 'th(w) = -(p + (q - p) * (w / (2 * pi) - 4000) / 2000) * pi / 180; near(answer / 1e6, (th(30000) - th(32000)) / 2000)'
        steps:
          - title: Pick out the part of the curve that matters
            text: |
              An envelope's delay depends on the slope of the phase across its own band. That lies on the straight piece from 4 to 6 kHz.
          - title: Express the fall in cycles
            text: |
              Cycles go with hertz, so no factor of $2\pi$ will be needed.
              $$\frac{@{q} - @{p}}{360} = @{(q - p) / 360}$$
          - title: Divide by the change in frequency
            text: |
              The piece is 2000 Hz wide, so the delay in microseconds is
              $$\frac{@{(q - p) / 360}}{2000} \times 10^6 = @{(q - p) / 720 * 1000}$$
        takeaway: An envelope is delayed by the local slope of the phase, not by the phase divided by the frequency.
      - id: bandwidth-of-a-cascade
        title: Several identical stages
        skill: 5
        kind: chain
        variants:
          - {K: 500, a: 100, n: 5}
          - {K: 800, a: 400, n: 3}
          - {K: 750, a: 250, n: 4}
        let:
          r: 2^(1 / n) - 1
        prompt: |
          An amplifier has @{n} identical stages in cascade, which do not load each other. Each has
          $$H(j\omega) = \frac{@{K}}{@{a} + j\omega}$$
          What is the half-power bandwidth of the whole amplifier?
        number:
          answer: a * sqrt(r)
          significant: 3
          unit: rad/s
          slips:
            - value: a
              why: There each stage halves the power gain, so together they divide it by @{2^n}.
            - value: a * sqrt(4^(1 / n) - 1)
              why: That is where the amplitude has halved, which is a quarter of the power.
            - value: a / n
              why: Bandwidth does not fall in proportion to the number of stages, because each response is flat near zero.
        verify: near(abs((K / (a + i * answer))^n), (K / a)^n / sqrt(2))
        steps:
          - title: Compare one stage's power gain with its peak
            text: |
              The numerator cancels in the ratio.
              $$\frac{|H(j\omega)|^2}{|H(0)|^2} = \frac{1}{1 + (\omega/@{a})^2}$$
          - title: Set the product of the stages to one half
            text: |
              All @{n} stages contribute that same factor, so
              $$1 + (\omega/@{a})^2 = 2^{1/@{n}} \approx @{fix(1 + r, 4)}$$
          - title: Solve for the frequency
            text: |
              $$\omega = @{a}\sqrt{@{fix(r, 4)}} \approx @{sig(a * sqrt(r), 3)}\ \text{rad/s}$$
              This is narrower than one stage's @{a} rad/s.
        takeaway: Cascading identical lowpass stages narrows the bandwidth, because their losses multiply.
      - id: overlapping-sidebands
        title: A carrier that is too low
        skill: 6
        kind: chain
        variants:
          - {H: 4, W: 8, c: 3, w: 1}
          - {H: 5, W: 10, c: 4, w: 2}
          - {H: 3, W: 6, c: 2, w: 3}
        let:
          p: H * (1 - abs(w - c) / W)
          q: H * (1 - (w + c) / W)
        prompt: |
          A signal $x(t)$ has the real spectrum shown. If $y(t) = x(t)\cos @{c}t$, what is $Y(j\omega)$ at $\omega = @{w}$?
        figures:
          - alt: The spectrum is a triangle of height @{H} at zero frequency, reaching zero at plus and minus @{W}.
            plot: |
              x -10..10 "ω (rad/s)" step=2
              y 0..6 "X(jω)" step=1
              axes height=140
              line -@{W},0 0,@{H} @{W},0
        number:
          answer: (p + q) / 2
          slips:
            - value: p / 2
              why: That counts only the copy centered on @{c}. The one centered on $-@{c}$ reaches this frequency too.
            - value: p + q
              why: Each shifted copy has only half of the original height.
        verify: 's(t) = H * (1 - cos(W * t)) / (pi * W * t^2); near(answer, 0.2 * sumOf(f(n) = s((n - 0.5) / 10) * cos(c * (n - 0.5) / 10) * cos(w * (n - 0.5) / 10), 1, 2000), 0.001)'
        steps:
          - title: Place the shifted copies
            text: |
              They are centered on $\pm@{c}$. Each extends @{W} to either side, so both cover $\omega = @{w}$.
          - title: Read the triangle at each distance
            text: |
              The point is @{abs(w - c)} from one center and @{w + c} from the other.
              $$\begin{aligned} @{H}(1 - @{abs(w - c)}/@{W}) &= @{p} \\ @{H}(1 - @{w + c}/@{W}) &= @{q} \end{aligned}$$
          - title: Halve and add
            text: |
              Each of the cosine's two exponentials has a weight of one half.
              $$Y = \frac{@{p} + @{q}}{2} = @{(p + q) / 2}$$
        takeaway: If the carrier is below the message's highest frequency, the two shifted copies overlap and add.
      - id: receiver-out-of-phase
        title: Two messages and a phase error
        skill: 6
        kind: chain
        variants:
          - {G: 4, ph: 30}
          - {G: 6, ph: 20}
          - {G: 10, ph: 15}
        let:
          c: G / 2 * cosd(ph)
          s: G / 2 * sind(ph)
        prompt: |
          Two low-frequency messages, $p(t)$ and $q(t)$, share one carrier.
          $$p\cos\omega_c t + q\sin\omega_c t$$
          A receiver multiplies this by $@{G}\cos(\omega_c t + @{ph}^\circ)$. A filter then keeps only the message band, with a gain of 1. What comes out?
        choice:
          show: '$@{fix(it[1], 2)}p @{term(round(it[2], 2), "q")}$'
          right: {value: '[c, -s]'}
          wrong:
            - value: '[c, s]'
              why: The difference of the angles is $-@{ph}^\circ$, and its sine is negative.
            - value: '[2 * c, -2 * s]'
              why: That misses the factor of one half in each product. The other half goes to twice the carrier frequency.
            - value: '[c, 0]'
              why: A sine and a cosine average to zero only when they are exactly a quarter cycle apart.
        verify: 'm(u, v) = u * cos(v); near(answer[1], integrate(f(t) = cos(t) * m(G, t + ph * pi / 180), 0, 2 * pi) / (2 * pi)) and near(answer[2], integrate(g(t) = sin(t) * m(G, t + ph * pi / 180), 0, 2 * pi) / (2 * pi))'
        steps:
          - title: Split the receiver's wave into a cosine and a sine
            text: |
              The angle-sum identity gives it weights of $@{G}\cos @{ph}^\circ$ and $-@{G}\sin @{ph}^\circ$.
              $$@{fix(2 * c, 3)}\cos\omega_c t - @{fix(2 * s, 3)}\sin\omega_c t$$
          - title: Find the slow part of each product
            text: |
              Both $\cos^2\omega_c t$ and $\sin^2\omega_c t$ are $\tfrac12$ plus a term at $2\omega_c$. A sine times a cosine has only a term at $2\omega_c$.
          - title: Keep what the filter passes
            text: |
              Each message gets half of the weight that matches its own carrier.
              $$@{fix(c, 2)}p - @{fix(s, 2)}q$$
              The phase error has weakened $p$ and let $q$ leak in.
        takeaway: Messages on a cosine and a sine can be separated only if the receiver's phase is right.
