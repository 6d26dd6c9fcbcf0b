skills:
  - Find the discrete-time Fourier transform of a sequence
  - Work out what a moving average does to a sinusoid
  - Compute and invert a four-point DFT
  - Relate DFT bins to frequencies in hertz
  - Convolve circularly, and pad to avoid wraparound
  - Control leakage and resolution with record length and windows
lessons:
  - id: the-dtft
    title: The Spectrum of a Sequence
    cards:
      - title: A sum of rotating samples
        text: |
          The **discrete-time Fourier transform** (DTFT) is a function of the frequency $\Omega$, in radians per sample. It repeats every $2\pi$.
          $$X(e^{j\Omega}) = \sum_n x[n]\,e^{-j\Omega n}$$
          At $\Omega = 0$ it is the sum of the samples, and at $\pi$ it is their alternating sum.

          Equal samples at equal distances from a center pair up into a cosine. The values 1, 0, 1 from $n = 0$ give
          $$1 + e^{-j2\Omega} = e^{-j\Omega} \cdot 2\cos\Omega$$
      - title: A decaying sequence
        text: |
          For $a^n u[n]$ with $|a| < 1$, the transform is a geometric series with the ratio $ae^{-j\Omega}$.
          $$X(e^{j\Omega}) = \frac{1}{1 - ae^{-j\Omega}}$$
          To find its magnitude, use $e^{-j\Omega} = \cos\Omega - j\sin\Omega$ and collect real and imaginary parts. With $a = 0.75$ and $\Omega = \pi/2$, the denominator is $1 + 0.75j$. That has a magnitude of 1.25, so $|X| = 1/1.25 = 0.8$.
      - title: The moving average
        text: |
          Averaging the latest $N$ samples is an LTI filter with the response
          $$H = \frac{\sin(N\Omega/2)}{N\sin(\Omega/2)}\,e^{-j\Omega(N - 1)/2}$$
          The exponential is a delay of $(N - 1)/2$ samples. The fraction is the gain, and where it is negative the tone is also inverted.

          A tone at $f$ Hz has $\Omega = 2\pi f/f_s$. Below $f_s/2$, it is removed exactly when a whole number of its cycles fits in the window. The plot is for $N = 4$.
        figures:
          - alt: The gain's magnitude falls from 1 at zero frequency to zero at pi over 2, rises to a small lobe, and is zero again at pi.
            plot: |
              x 0..pi "Ω" radians
              y 0..1 "|H|" step=0.5
              axes height=100
              fn abs(cos(x)*cos(x/2))
    problems:
      - id: symmetric-sequence
        title: The transform of three samples
        skill: 1
        variants:
          - {a: 2, b: 3, m: 2}
          - {a: -2, b: 5, m: 3}
          - {a: 3, b: 1, m: 4}
        prompt: |
          The plot shows all the nonzero samples of $x[n]$. What is its discrete-time Fourier transform?
        figures:
          - alt: The samples at n = @{m - 1}, @{m} and @{m + 1} are @{a}, @{b} and @{a}.
            plot: |
              x 0..6 "n" step=1
              y -3..6 "x[n]" step=1
              stem @{m - 1},@{a} @{m},@{b} @{m + 1},@{a}
        choice:
          show: '$(@{it[1]} @{term(it[2], "\cos\Omega")})\,e^{@{coef(-it[3], "j\Omega")}}$'
          right: {value: '[b, 2 * a, m]'}
          wrong:
            - value: '[b, a, m]'
              why: Two opposite exponentials add up to twice a cosine.
            - value: '[b, 2 * a, -m]'
              why: A positive exponent would center the sequence on $n = -@{m}$.
            - value: '[b, 2 * a, m - 1]'
              why: That takes the delay from the first sample. The cosine is measured from the middle one.
        verify: near((answer[1] + answer[2] * cos(0.7)) * exp(-0.7i * answer[3]), a * exp(-0.7i * (m - 1)) + b * exp(-0.7i * m) + a * exp(-0.7i * (m + 1)))
        steps:
          - title: Find the center of symmetry
            text: |
              The samples mirror each other about $n = @{m}$. So this is an even sequence that has been delayed by @{m}.
          - title: Transform the centered sequence
            text: |
              Its outer samples give $@{a}(e^{j\Omega} + e^{-j\Omega})$. With the middle one, the sum is
              $$@{b} @{term(2 * a, "\cos\Omega")}$$
          - title: Put the delay back
            text: |
              Every index rises by @{m}, which multiplies every term by $e^{-@{m}j\Omega}$.
        takeaway: A symmetric sequence transforms to a real sum of cosines times the delay of its center.
      - id: decay-magnitude
        title: One frequency of a delayed decay
        skill: 1
        variants:
          - {A: 8, a: 0.5, D: 2, p: 2, q: 3}
          - {A: 5, a: 0.8, D: 2, p: 2, q: 3}
          - {A: 10, a: 0.6, D: 3, p: 1, q: 3}
        let:
          w: p * pi / q
          top: A * a^D
          den: abs(1 - a * exp(-i * w))
        prompt: |
          What is the magnitude of this sequence's discrete-time Fourier transform at $\Omega = @{pifrac(p, q)}$?
          $$x[n] = @{A}(@{a})^n\,u[n - @{D}]$$
        number:
          answer: top / den
          decimals: 2
          slips:
            - value: A / den
              why: That treats the sequence as a pure delay of one that starts at @{A}. Its first sample is only @{top}.
            - value: top / (1 - a * cos(w))
              why: That keeps only the real part of the denominator.
            - value: top / den^2
              why: That divides by the squared magnitude of the denominator.
        verify: near(answer, hypot(sumOf(f(n) = A * a^n * cos(p * pi * n / q), D, 150), sumOf(g(n) = A * a^n * sin(p * pi * n / q), D, 150)))
        steps:
          - title: Sum the series from its first term
            text: |
              The first sample is $@{A} \times @{a}^@{D} = @{top}$, at $n = @{D}$. Each later term is $@{a}e^{-j\Omega}$ times the one before.
              $$X = \frac{@{top}\,e^{-j@{D}\Omega}}{1 - @{a}e^{-j\Omega}}$$
          - title: Find the size of the denominator
            text: |
              Its real part is $1 - @{a}\cos\Omega$, and its imaginary part is $@{a}\sin\Omega$.
              $$\sqrt{@{round(1 - a * cos(w), 4)}^2 + @{fix(a * sin(w), 4)}^2} \approx @{fix(den, 4)}$$
          - title: Divide the magnitudes
            text: |
              The delay factor has a magnitude of 1.
              $$|X| = \frac{@{top}}{@{fix(den, 4)}} \approx @{fix(top / den, 2)}$$
        takeaway: A geometric sequence transforms to its first term over one minus the ratio, with the rotation included in both.
      - id: average-gain
        title: How much ripple survives an average
        skill: 2
        variants:
          - {N: 5, f0: 100, fs: 1000, A: 4}
          - {N: 4, f0: 100, fs: 600, A: 6}
          - {N: 8, f0: 50, fs: 800, A: 10}
        let:
          h: 180 * f0 / fs
          g: sind(N * h) / (N * sind(h))
        prompt: |
          A sensor is sampled at @{fs} Hz, and each output is the mean of the latest @{N} samples. The input has a @{f0} Hz ripple of amplitude @{A} mV. What is the amplitude of that sinusoid in the output?
        number:
          answer: A * g
          decimals: 2
          unit: mV
          slips:
            - value: A * g * N
              why: That sums the @{N} samples without dividing by @{N}.
            - value: A / N
              why: That counts only one of the @{N} samples. Neighboring samples of a slow ripple partly reinforce each other.
            - value: A / sqrt(N)
              why: That rule is for uncorrelated noise. A sinusoid's gain depends on its frequency.
        verify: near(answer, A / N * hypot(sumOf(f(n) = cos(2 * pi * f0 * n / fs), 1, N), sumOf(g(n) = sin(2 * pi * f0 * n / fs), 1, N)))
        steps:
          - title: Express the ripple as an angle per sample
            text: |
              The filter sees only how far the phase moves between samples.
              $$\Omega = 360^\circ \times \frac{@{f0}}{@{fs}} = @{2 * h}^\circ$$
          - title: Evaluate the average's gain
            text: |
              The angles needed are $N\Omega/2$ on top and $\Omega/2$ below.
              $$\frac{\sin(@{N * h}^\circ)}{@{N}\sin(@{h}^\circ)} \approx @{fix(g, 4)}$$
          - title: Scale the ripple
            text: |
              The filter's delay does not affect the amplitude.
              $$@{A} \times @{fix(g, 4)} \approx @{fix(A * g, 2)}\ \text{mV}$$
        takeaway: A moving average only weakens a tone unless its window spans whole cycles.
      - id: null-two-tones
        title: One average to remove two tones
        skill: 2
        kind: chain
        variants:
          - {fs: 1200, f1: 100, f2: 150}
          - {fs: 600, f1: 50, f2: 60}
          - {fs: 1800, f1: 100, f2: 150}
        let:
          a: fs / f1
          b: fs / f2
        prompt: |
          A signal sampled at @{fs} Hz has interference at @{f1} Hz and @{f2} Hz. What is the shortest equally weighted moving average that removes both completely?
        number:
          answer: lcm(a, b)
          unit: samples
          slips:
            - value: a
              why: That spans one cycle of the slower tone, but not a whole number of cycles of the faster one.
            - value: a * b
              why: That works, but the two periods share a factor, so a shorter window does too.
            - value: a + b - 1
              why: That is the length of two separate averages in cascade, whose weights are not equal.
        run:
          python: |
            from cmath import exp, pi
            gone = lambda f, N: abs(sum(exp(2j * pi * f * n / @{fs}) for n in range(N))) < 1e-9
            print(next(N for N in range(1, 300) if gone(@{f1}, N) and gone(@{f2}, N)))
        steps:
          - title: Measure each period in samples
            text: |
              They are $@{fs}/@{f1} = @{a}$ and $@{fs}/@{f2} = @{b}$ samples.
          - title: Fit whole cycles of both in the window
            text: |
              A tone averages to zero only over whole cycles. The shortest such window is the least common multiple, @{lcm(a, b)} samples.
          - title: Check against the filter's nulls
            text: |
              They lie at multiples of $@{fs}/@{lcm(a, b)} = @{fs / lcm(a, b)}$ Hz, which include both tones.
        takeaway: A moving average has nulls at multiples of the sample rate divided by its length.
      - id: tone-in-a-sidelobe
        title: A fast tone through an average
        skill: 2
        kind: chain
        variants:
          - {N: 5, A: 10, C: 3, p: 1, q: 2}
          - {N: 7, A: 21, C: 4, p: 1, q: 2}
          - {N: 9, A: 18, C: 5, p: 1, q: 3}
        let:
          D: (N - 1) / 2
          B: round(A * sin(N * p * pi / (2 * q)) / (N * sin(p * pi / (2 * q))))
        prompt: |
          A filter outputs the mean of the present input and the previous @{N - 1}. For all $n$, its input is
          $$x[n] = @{C} + @{A}\cos\left(@{pifrac(p, q)}n\right)$$
          What is the output?
        choice:
          show: '$@{it[1]} @{signed(it[2])}\cos\left(@{pifrac(p, q)}(n - @{it[3]})\right)$'
          right: {value: '[C, B, D]'}
          wrong:
            - value: '[C, -B, D]'
              why: That uses only the size of the gain. Between the first and second nulls it is negative, which inverts the tone.
            - value: '[C, B, N / 2]'
              why: The delays in the window run from 0 to @{N - 1}, so their center is @{D}.
            - value: '[C * N, B * N, D]'
              why: That is the sum of the @{N} samples, not their mean.
        verify: 's(n) = C + A * cos(p * pi * n / q); y(n) = answer[1] + answer[2] * cos(p * pi / q * (n - answer[3])); near(y(0), sumOf(f(k) = s(-k), 0, N - 1) / N) and near(y(1), sumOf(g(k) = s(1 - k), 0, N - 1) / N)'
        steps:
          - title: Find the window's length and center
            text: |
              It holds @{N} samples, so its center is @{D} samples back. The constant @{C} is its own average.
          - title: Evaluate the gain with its sign
            text: |
              Put $\Omega = @{pifrac(p, q)}$ into the ratio of sines.
              $$\frac{\sin\left(@{pifrac(N * p, 2 * q)}\right)}{@{N}\sin\left(@{pifrac(p, 2 * q)}\right)} = @{frac(B, A)}$$
          - title: Scale and delay the tone
            text: |
              Its weight becomes $@{B}$, so the output is
              $$@{C} @{signed(B)}\cos\left(@{pifrac(p, q)}(n - @{D})\right)$$
        takeaway: In its first sidelobe, a moving average turns a tone upside down as well as delaying it.
  - id: the-dft
    title: The DFT and Its Bins
    cards:
      - title: Samples of the spectrum
        text: |
          The **discrete Fourier transform** (DFT) turns $N$ samples into $N$ values of their spectrum, numbered from 0.
          $$X[k] = \sum_{n=0}^{N-1} x[n]\,e^{-j2\pi kn/N}$$
          For $N = 4$, the weights are the powers of $(-j)^k$. So bin 1 uses $1, -j, -1, j$, and the samples 1, 2, 0, 0 give $X[1] = 1 - 2j$.

          The inverse uses $+j$ in the exponent and divides by $N$. For real samples, $X[N - k]$ is the conjugate of $X[k]$.
      - title: What each bin means
        text: |
          Bins are $f_s/N$ apart, which is one over the duration of the record. Bin $k$ stands for $kf_s/N$ up to the middle. Beyond it, the bins stand for the **negative** frequencies $(k - N)f_s/N$.

          A real cosine of amplitude $A$ that fits a bin between 0 and $N/2$ gives two peaks, at $k$ and $N - k$, each of height $AN/2$. Here $N = 8$ and $A = 1$. At a rate of 80 Hz, the tone is at 20 Hz.
        figures:
          - alt: Of eight bins, only 2 and 6 are nonzero, and each has a magnitude of 4.
            plot: |
              x 0..8 "k" step=1
              y 0..6 "|X[k]|" step=2
              axes height=90
              stem 0,0 1,0 2,4 3,0 4,0 5,0 6,4 7,0
    problems:
      - id: four-bins
        title: A DFT by hand
        skill: 3
        variants:
          - {v: [3, 4, 0, -2]}
          - {v: [2, 5, 4, 1]}
        let:
          X1: v[1] - v[3] - i * (v[2] - v[4])
        prompt: |
          The samples $x[0]$ to $x[3]$ are $@{v}$. Match each DFT value, using
          $$X[k] = \sum_n x[n]\,e^{-j2\pi kn/4}$$
        match:
          - left: $X[0]$
            right: $@{sum(v)}$
            why: Every weight is 1, so this is the sum of the samples.
          - left: $X[1]$
            right: $@{rect(X1, "j")}$
            why: The weights turn clockwise by a quarter turn for each sample.
          - left: $X[2]$
            right: $@{v * [1, -1, 1, -1]}$
            why: The weights alternate between 1 and $-1$.
          - left: $X[3]$
            right: $@{rect(conj(X1), "j")}$
            why: The samples are real, so this mirrors bin 1 as its conjugate.
        verify: near(fft(v)[2], v[1] - v[3] - i * (v[2] - v[4]))
        steps:
          - title: Start with the bins whose weights are real
            text: |
              Bin 0 adds the samples to give @{sum(v)}. Bin 2 alternates their signs.
              $$@{v[1]} - @{par(v[2])} + @{par(v[3])} - @{par(v[4])} = @{v * [1, -1, 1, -1]}$$
          - title: Use quarter turns for the next bin
            text: |
              The weights $1, -j, -1, j$ give the real part $x[0] - x[2]$ and the imaginary part $x[3] - x[1]$.
              $$X[1] = @{rect(X1, "j")}$$
          - title: Get the last bin by symmetry
            text: |
              Its weights turn the opposite way, so $X[3] = @{rect(conj(X1), "j")}$.
        takeaway: A four-point DFT needs only sums and differences of the samples.
      - id: fft-size-for-spacing
        title: How long a record must last
        skill: 4
        variants:
          - {fs: 8000, d: 5}
          - {fs: 1000, d: 0.8}
          - {fs: 20000, d: 25}
        let:
          N: 2^ceil(log2(fs / d))
        prompt: |
          An analyzer samples at @{fs} Hz. Its DFT length must be a power of two, with no zero padding. What is the shortest record, $N/f_s$, that puts its bins at most @{d} Hz apart?
        number:
          answer: 1000 * N / fs
          unit: ms
          slips:
            - value: 1000 / d
              why: That holds @{fs / d} samples, which is not a power of two.
            - value: 500 * N / fs
              why: With @{N / 2} samples, the bins are about @{sig(2 * fs / N, 3)} Hz apart, which is too coarse.
        verify: 'n = log2(answer * fs / 1000); near(n, round(n)) and 1000 / answer <= d and 2000 / answer > d'
        steps:
          - title: Turn the spacing into a number of samples
            text: |
              The $N$ bins divide the whole sample rate equally.
              $$N \ge \frac{@{fs}}{@{d}} = @{fs / d}$$
          - title: Move to an allowed length
            text: |
              The power of two @{N / 2} is too small, so use @{N}.
          - title: Find how long those samples take
            text: |
              In milliseconds, the record lasts
              $$\frac{1000 \times @{N}}{@{fs}} = @{1000 * N / fs}$$
        takeaway: Without padding, the spacing of the bins is one over the duration of the record.
      - id: read-a-dft-plot
        title: A tone from its DFT
        skill: 4
        kind: chain
        variants:
          - {k: 2, H: 24, fs: 800}
          - {k: 6, H: 16, fs: 320}
          - {k: 4, H: 32, fs: 1200}
        prompt: |
          A real signal is sampled at @{fs} Hz with no aliasing. The plot shows the magnitude of its 16-point DFT, computed with no scale factor. What does the signal contain?
        figures:
          - alt: Bins @{k} and @{16 - k} have a magnitude of @{H}, and the other bins from 0 to 15 are zero.
            plot: |
              x 0..15 "k" step=2
              y 0..40 "|X[k]|" step=8
              axes height=130
              stem 0,0 1,0 2,@{k == 2 ? H : 0} 3,0 4,@{k == 4 ? H : 0} 5,0 6,@{k == 6 ? H : 0} 7,0 8,0 9,0 10,@{k == 6 ? H : 0} 11,0 12,@{k == 4 ? H : 0} 13,0 14,@{k == 2 ? H : 0} 15,0
        choice:
          show: 'A tone at @{it[1]} Hz, of amplitude @{it[2]}'
          right: {value: '[k * fs / 16, H / 8]'}
          wrong:
            - value: '[k * fs / 16, H / 16]'
              why: That counts one peak, which holds only half of a real tone's amplitude.
            - value: '[k * fs / 32, H / 8]'
              why: That spreads the 16 bins over half of the sample rate. They cover all of it.
            - value: '[(16 - k) * fs / 16, H / 8]'
              why: That is above half of the sample rate. The upper peak is the tone's negative frequency.
        verify: 's(n) = answer[2] * cos(2 * pi * answer[1] * n / fs); answer[1] < fs / 2 and near(sumOf(f(n) = s(n) * cos(2 * pi * k * n / 16), 0, 15), H)'
        steps:
          - title: Decide how many tones the peaks represent
            text: |
              Their indices add up to 16, so they are the positive and negative frequencies of one real tone.
          - title: Convert the lower bin to hertz
            text: |
              The bins are $@{fs}/16 = @{fs / 16}$ Hz apart, so bin @{k} is at @{k * fs / 16} Hz.
          - title: Convert the height to an amplitude
            text: |
              Each peak adds up 16 contributions of $A/2$.
              $$A = \frac{2 \times @{H}}{16} = @{H / 8}$$
        takeaway: A real tone makes two mirrored peaks, each half of its amplitude times the number of samples.
      - id: sample-from-three-bins
        title: An inverse with one bin missing
        skill: 3
        kind: chain
        variants:
          - {X0: 10, a: 1, b: 3, X2: -4}
          - {X0: 12, a: -2, b: -5, X2: 2}
          - {X0: 7, a: 3, b: 4, X2: 3}
        prompt: |
          A **real** four-sample sequence has the DFT
          $$X[k] = \sum_{n=0}^{3} x[n]\,e^{-j2\pi kn/4}$$
          You know that $X[0] = @{X0}$, $X[1] = @{rect(a + b * i, "j")}$ and $X[2] = @{X2}$. What is $x[1]$?
        number:
          answer: (X0 - 2 * b - X2) / 4
          slips:
            - value: (X0 + 2 * b - X2) / 4
              why: That uses the forward transform's sign in the inverse, which gives $x[3]$.
            - value: (X0 - X2) / 4
              why: That copies $X[1]$ into $X[3]$ without conjugating it, so their terms cancel.
            - value: X0 - 2 * b - X2
              why: The inverse transform must be divided by 4.
        verify: 's = fft([(X0 + X2) / 4 + a / 2, answer, (X0 + X2) / 4 - a / 2, answer + b]); near(s[1], X0) and near(s[3], X2)'
        steps:
          - title: Fill in the missing bin
            text: |
              A real sequence has a conjugate-symmetric DFT, so $X[3] = @{rect(a - b * i, "j")}$.
          - title: Write the inverse at this sample
            text: |
              For $n = 1$ the weights are $1, j, -1, -j$. The two complex bins together give
              $$j(X[1] - X[3]) = @{-2 * b}$$
          - title: Add the real bins and scale
            text: |
              Bin 0 is added and bin 2 is subtracted.
              $$x[1] = \frac{@{X0} @{signed(-2 * b)} - @{par(X2)}}{4} = @{(X0 - 2 * b - X2) / 4}$$
        takeaway: For real data, the bins up to the middle hold all the information.
      - id: dft-of-a-shift
        title: A bin after rotating the samples
        skill: 3
        kind: chain
        variants:
          - {a: 3, b: 2}
          - {a: -2, b: 5}
          - {a: 4, b: -3}
        let:
          z: a + b * i
        prompt: |
          The real samples $p, q, r, s$ have a four-point DFT with $X[1] = @{rect(z, "j")}$. The DFT uses the weights $e^{-j2\pi kn/4}$. For the rotated samples $s, p, q, r$, what is the DFT at $k = 3$?
        choice:
          show: '$@{rect(it[1] + it[2] * i, "j")}$'
          right: {value: '[b, a]'}
          wrong:
            - value: '[a, -b]'
              why: That is the original bin 3. Rotating the samples keeps its magnitude but changes its phase.
            - value: '[-b, -a]'
              why: That multiplies bin 3 by $-j$, which is the factor for bin 1. Bin 3 turns three times as far.
            - value: '[-b, a]'
              why: That applies the right turn to $X[1]$, without conjugating it to get $X[3]$.
        verify: near(answer[1] + answer[2] * i, fft([b + 2, a + 1, 2, 1])[4])
        steps:
          - title: Find the original value of the wanted bin
            text: |
              The samples are real, so $X[3]$ is the conjugate of $X[1]$, which is $@{rect(conj(z), "j")}$.
          - title: Find what the rotation does to each weight
            text: |
              Every sample moves one place later, and index 4 has the same weight as index 0. So bin $k$ is multiplied by $(-j)^k$, which is $j$ for $k = 3$.
          - title: Apply that quarter turn
            text: |
              $$j \times (@{rect(conj(z), "j")}) = @{rect(b + a * i, "j")}$$
              The magnitude is unchanged.
        takeaway: A circular delay turns each bin by an angle that is proportional to its index.
  - id: finite-records
    title: Wraparound and Leakage
    cards:
      - title: The DFT convolves in a circle
        text: |
          Multiplying two $N$-point DFTs and inverting gives a **circular** convolution. This is the ordinary, linear one with every sample from index $N$ onward wrapped around and added to the start.

          The sequences 1, 2 and 1, 3 convolve linearly to 1, 5, 6. With $N = 2$ the 6 wraps onto the 1, giving 7, 5.

          Lengths $L$ and $M$ give $L + M - 1$ outputs. Pad both with zeros to at least that length, and nothing wraps.
      - title: Cutting a tone short spreads it
        text: |
          The DFT treats a record as one period of a repeating signal. If a tone completes a whole number of cycles in it, the repeats join smoothly and only that tone's pair of bins responds. Otherwise it **leaks** into the other bins.

          This tone has 3.5 cycles in 16 samples. **Zero padding** would draw the same spread-out spectrum at more points. Only a longer record would make the peak narrower.
        figures:
          - alt: Over bins 0 to 8, the largest magnitudes are at 3 and 4, and none of the others is zero.
            plot: |
              x 0..9 "k" step=1
              y 0..6 "|X[k]|" step=2
              axes height=100
              stem 0,1.00 1,1.13 2,1.71 3,5.03 4,5.22 5,1.89 6,1.27 7,1.06 8,1.00
      - title: Windows trade width for leakage
        text: |
          Tapering a record with a **window** lowers the sidelobes that can hide a weak tone, but widens the main lobe.

          | Window | First null | Top sidelobe |
          |---|---|---|
          | Rectangular | 1 bin | −13 dB |
          | Hann | 2 bins | −31 dB |
          | Hamming | 2 bins | −43 dB |
          | Blackman | 3 bins | −58 dB |

          Here a bin is one over the duration of the actual data, and the null is measured from the peak.
    problems:
      - id: circular-sample
        title: One sample of a circular convolution
        skill: 5
        variants:
          - {v: [1, 3, 2, 4], h: [2, 1, 0, 3]}
          - {v: [2, 0, 5, 1], h: [1, 4, 2, 3]}
          - {v: [4, 1, 3, 2], h: [3, 2, 5, 1]}
        let:
          a: v[1] * h[2] + v[2] * h[1]
          b: v[3] * h[4] + v[4] * h[3]
        prompt: |
          Two sequences are listed from $n = 0$.

          - $x[n]$ is @{v}
          - $h[n]$ is @{h}

          Their four-point DFTs are multiplied, and the inverse DFT gives $y[n]$. What is $y[1]$?
        number:
          answer: a + b
          slips:
            - value: a
              why: That is the linear convolution at index 1. Its value at index 5 wraps onto the same place.
            - value: v[2] * h[2]
              why: Multiplying the DFTs convolves the sequences. It does not multiply their samples.
        verify: near(answer, re(ifft(fft(v) .* fft(h))[2]))
        steps:
          - title: Identify the operation in time
            text: |
              A product of DFTs is a circular convolution. We need every pair of indices that adds up to 1, or to 5, which wraps around to 1.
          - title: Take the ordinary pairs
            text: |
              These are $x[0]h[1]$ and $x[1]h[0]$.
              $$@{v[1]} \times @{h[2]} + @{v[2]} \times @{h[1]} = @{a}$$
          - title: Add the pairs that wrap around
            text: |
              These are $x[2]h[3]$ and $x[3]h[2]$.
              $$@{a} + @{v[3]} \times @{h[4]} + @{v[4]} \times @{h[3]} = @{a + b}$$
        takeaway: In a circular convolution, indices are added modulo the length of the DFT.
      - id: record-without-leakage
        title: A record that fits its tone
        skill: 6
        variants:
          - {f0: 300, fs: 8000, lo: 100}
          - {f0: 60, fs: 1000, lo: 128}
          - {f0: 700, fs: 4800, lo: 200}
        let:
          P: fs / gcd(f0, fs)
          N: P * ceil(lo / P)
        prompt: |
          A @{f0} Hz test tone is sampled at @{fs} Hz. A DFT of any length may be used, with no taper or padding. What is the smallest length of at least @{lo} samples that gives no leakage?
        number:
          answer: N
          unit: samples
          slips:
            - value: 2^ceil(log2(lo))
              why: A power of two makes the calculation fast, but this one does not hold a whole number of cycles.
            - value: P
              why: That gives no leakage, but it is shorter than the @{lo} samples required.
        verify: answer >= lo and mod(answer * f0, fs) == 0 and countOf(f(n) = mod(n * f0, fs) == 0, lo, answer) == 1
        steps:
          - title: State when a tone sits exactly on a bin
            text: |
              The number of cycles in the record, $Nf/f_s$, must be an integer.
          - title: Find the lengths that allow this
            text: |
              $$\frac{@{f0}}{@{fs}} = @{frac(f0, fs)}$$
              This fraction is in lowest terms, so $N$ must be a multiple of @{P}.
          - title: Take the first that is long enough
            text: |
              That is @{N} samples, which hold exactly @{N * f0 / fs} cycles.
        takeaway: Leakage vanishes when the record holds a whole number of cycles, whether or not its length is a power of two.
      - id: unspoiled-outputs
        title: When the padding is too short
        skill: 5
        kind: chain
        variants:
          - {L: 100, M: 40, N: 128}
          - {L: 50, M: 25, N: 64}
          - {L: 220, M: 61, N: 256}
        let:
          T: L + M - 1
        prompt: |
          A block of @{L} samples and a filter of @{M} taps are each padded with trailing zeros to @{N} points. Their DFTs are multiplied and inverted. How many of the @{N} outputs are guaranteed to equal the linear convolution at the same index?
        number:
          answer: 2 * N - T
          slips:
            - value: N - M + 1
              why: That would hold for a block that filled all @{N} points. Its trailing zeros prevent some of the wraparound.
            - value: T - N
              why: That is the number of outputs that are spoiled.
            - value: 2 * N - T - 1
              why: That makes the linear result @{L + M} samples long, which is one too many.
        run:
          python: |
            N = @{N}
            line, ring = [0] * (2 * N), [0] * N
            for a in range(@{L}):
                for b in range(@{M}):
                    line[a + b] += 1
                    ring[(a + b) % N] += 1
            print(sum(p == q for p, q in zip(line, ring)))
        steps:
          - title: Find the length of the linear result
            text: |
              It has $@{L} + @{M} - 1 = @{T}$ samples, which is the DFT length that would avoid all wraparound.
          - title: See where the excess lands
            text: |
              The last $@{T} - @{N} = @{T - N}$ samples wrap onto indices 0 to @{T - N - 1}.
          - title: Count the outputs that are untouched
            text: |
              Indices @{T - N} to @{N - 1} receive nothing extra.
              $$@{N} - @{T - N} = @{2 * N - T}$$
        takeaway: Each point by which a DFT is too short spoils one output at the start of the block.
      - id: pick-a-window
        title: A window for two tones
        skill: 6
        kind: chain
        variants:
          - {df: 15, lev: 3, key: rect, wide: 'Only the rectangular window has its first null closer than that.', side: 'Its sidelobes, at −13 dB, are well below a tone at −3 dB.'}
          - {df: 25, lev: 35, key: hamming, wide: 'That rules out the Blackman window, whose main lobe reaches 3 bins.', side: 'Of the other three, only the Hamming window keeps its sidelobes below −35 dB.'}
          - {df: 45, lev: 50, key: blackman, wide: 'That is outside the main lobe of all four windows.', side: 'Only the Blackman window keeps all its sidelobes below −50 dB.'}
        prompt: |
          A record of 800 samples at 8 kHz holds two tones @{df} Hz apart, one @{lev} dB weaker than the other.

          | Window | First null | Top sidelobe |
          |---|---|---|
          | Rectangular | 1 bin | −13 dB |
          | Hann | 2 bins | −31 dB |
          | Hamming | 2 bins | −43 dB |
          | Blackman | 3 bins | −58 dB |

          Which window puts the weak tone both beyond the strong tone's first null and above its top sidelobe?
        choice:
          pick: key
          options:
            - id: rect
              text: Rectangular
              why: It has the narrowest peak, but its sidelobes are far above a tone that is @{lev} dB down.
            - id: hann
              text: Hann
              why: '@{key == "rect" ? "Its main lobe reaches 20 Hz from the strong tone, and covers the weak one." : "Its main lobe is narrow enough, but its top sidelobe is stronger than the weak tone."}'
            - id: hamming
              text: Hamming
              why: '@{key == "rect" ? "Its low sidelobes are not needed, and its first null is 20 Hz away." : "Its top sidelobe is 7 dB stronger than the weak tone."}'
            - id: blackman
              text: Blackman
              why: It has the lowest sidelobes, but its main lobe reaches 30 Hz and covers the weak tone.
        verify: 'w = answer == "rect" ? [1, 13] : answer == "hann" ? [2, 31] : answer == "hamming" ? [2, 43] : [3, 58]; w[1] * 8000 / 800 < df and w[2] > lev'
        steps:
          - title: Express the separation in bins
            text: |
              The bins are $8000/800 = 10$ Hz wide, so the tones are @{df / 10} bins apart.
          - title: Compare that with each main lobe
            text: |
              @{wide}
          - title: Compare the weak tone with the sidelobes
            text: |
              @{side}
        takeaway: Close tones need a narrow main lobe, and unequal tones need low sidelobes.
      - id: padded-main-lobe
        title: A peak's width after padding
        skill: 6
        kind: chain
        variants:
          - {L: 200, N: 1000, fs: 2000}
          - {L: 250, N: 2000, fs: 4000}
          - {L: 400, N: 1600, fs: 8000}
        let:
          m: 2 * N / L
        prompt: |
          A steady tone is sampled at @{fs} Hz, tapered with a Hann window and padded with zeros to @{N} points. The curve joins the DFT magnitudes near its peak, and the dots mark the first nulls. With no padding, those nulls would be 2 bins from the peak. How long did the recording last?
        figures:
          - alt: The main lobe is centered on bin 100, with its first nulls at bins @{100 - m} and @{100 + m}.
            plot: |
              x 80..120 "Bin" ticks=@{100 - m},100,@{100 + m}
              y 0..1.2 "Magnitude" bare
              axes height=110
              fn abs(sin(2*pi*(x - 100.001)/@{m})/(2*pi*(x - 100.001)/@{m})/(1 - (2*(x - 100.001)/@{m})^2))
              point @{100 - m},0
              point @{100 + m},0
        number:
          answer: 1000 * L / fs
          unit: ms
          slips:
            - value: 1000 * N / fs
              why: That counts the added zeros as recorded time.
            - value: 500 * L / fs
              why: That uses the whole width between the nulls. The 2 bins are measured from the peak to one null.
        verify: 'n = round(answer * fs / 1000); w(k) = 1 - cos(2 * pi * k / n); abs(sumOf(f(k) = w(k) * cos(2 * pi * k * 2 / L), 0, n - 1)) < 1e-6 and near(abs(sumOf(g(k) = w(k) * cos(2 * pi * k / L), 0, n - 1)), n / 2)'
        steps:
          - title: Put the plot's axis into hertz
            text: |
              The padded transform has bins $@{fs}/@{N} = @{fs / N}$ Hz apart.
          - title: Measure from the peak to a null
            text: |
              That is @{m} of those bins, or @{m * fs / N} Hz. Padding does not change this distance in hertz.
          - title: Relate the width to the duration
            text: |
              For data lasting $T$, an unpadded bin is $1/T$, so the null is $2/T$ from the peak.
              $$T = \frac{2}{@{m * fs / N}} = @{L / fs}\ \text{s}$$
              That is @{1000 * L / fs} ms, or only @{L} real samples.
        takeaway: The duration of the data sets a peak's width in hertz, and padding only draws it with more points.
