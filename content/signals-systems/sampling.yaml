skills:
  - Work out a signal's Nyquist rate
  - Place the spectral copies that sampling makes
  - Find the alias of an undersampled tone
  - Specify an anti-aliasing filter
  - Compare ideal, held and straight-line reconstruction
  - Follow a spectrum through a change of sample rate
lessons:
  - id: copies-of-a-spectrum
    title: Copies of a Spectrum
    cards:
      - title: Sampling repeats the spectrum
        text: |
          Ideal sampling multiplies a signal by unit impulses, $f_s$ of them each second. The spectrum is then **copied** around every multiple of $f_s$, and scaled by $f_s$.
          $$X_s(f) = f_s\sum_k X(f - kf_s)$$
          A real tone has lines at $\pm f_0$, so its copies lie at $kf_s \pm f_0$. Here a signal that reaches 2 kHz is sampled at 5 kHz. The first copy starts at $5 - 2 = 3$ kHz, which leaves a gap.
        figures:
          - alt: A triangle spans −2 to 2 kHz. Dashed copies span 3 to 7 kHz and −7 to −3 kHz.
            plot: |
              x -8..8 "f (kHz)" ticks=-5,-2,0,2,5
              y 0..1.3 "Spectrum" bare
              axes height=100
              line -2,0 0,1 2,0
              line 3,0 5,1 7,0 dashed
              line -7,0 -5,1 -3,0 dashed
      - title: The Nyquist rate
        text: |
          The copies cannot overlap if $f_s$ exceeds **twice** the highest frequency, a limit called the **Nyquist rate**. The pulse $\sin(2\pi Bt)/(\pi t)$ has a flat spectrum up to $B$ Hz, so its rate is $2B$.

          Adding signals keeps the higher of their top frequencies. Convolving them keeps the lower, since their spectra multiply. Multiplying them **adds** their top frequencies. Compressing time by $a$ multiplies every frequency by $a$, and a delay changes none.
      - title: A band far from zero
        text: |
          A signal that fills only a narrow band can be sampled below its Nyquist rate, if the copies fall into empty space. The danger comes from copies of its **negative** band.

          A signal from 10 to 12 kHz also fills $-12$ to $-10$ kHz. Sampling at 9 kHz moves that band to 6 to 8 kHz, and then to 15 to 17 kHz. Both miss the original, so a bandpass filter can recover it.
    problems:
      - id: rates-after-operations
        title: Four ways to combine two signals
        skill: 1
        variants:
          - {a: 3, b: 5}
          - {a: 4, b: 10}
        prompt: |
          The spectrum of $x(t)$ fills the band up to @{a} kHz, and that of $y(t)$ fills the band up to @{b} kHz. Match each signal to its Nyquist rate. The star means convolution.
        match:
          - left: $x(t) + y(t - 2)$
            right: '@{2 * b} kHz'
            why: A delay changes no frequency, and the sum reaches as high as $y$ does.
          - left: $x(t)\,y(t)$
            right: '@{2 * (a + b)} kHz'
            why: The product contains sum frequencies up to @{a + b} kHz.
          - left: $x(t) * y(t)$
            right: '@{2 * a} kHz'
            why: The spectra multiply, so nothing survives above @{a} kHz.
          - left: $x(3t)$
            right: '@{6 * a} kHz'
            why: Running three times as fast raises the top frequency to @{3 * a} kHz.
        steps:
          - title: Start with the operations that make no new frequencies
            text: |
              A sum has every frequency that either signal has, up to @{b} kHz. A convolution has only those that both have, up to @{a} kHz.
          - title: Find how far the others spread
            text: |
              Multiplying in time convolves the spectra, reaching $@{a} + @{b} = @{a + b}$ kHz. Compression by 3 reaches @{3 * a} kHz.
          - title: Leave room for each copy
            text: |
              The Nyquist rate is twice the top frequency. In the same order, that gives @{2 * b}, @{2 * a}, @{2 * (a + b)} and @{6 * a} kHz.
        takeaway: Find what an operation does to the highest frequency, and then double it.
      - id: lines-after-sampling
        title: Tones that a wide filter lets through
        skill: 2
        variants:
          - {f0: 3, fs: 10, fc: 15}
          - {f0: 2, fs: 9, fc: 14}
          - {f0: 5, fs: 12, fc: 18}
        prompt: |
          A @{f0} kHz cosine is multiplied by a train of impulses at @{fs} kHz. The result passes through an ideal lowpass filter with a cutoff of @{fc} kHz. Which frequencies come out?
        choice:
          show: '@{it} kHz'
          right: {value: '[f0, fs - f0, fs + f0]'}
          wrong:
            - value: '[f0, fs + f0]'
              why: That copies only the positive line. The line at $-@{f0}$ kHz is shifted up too.
            - value: '[f0, fs - f0, fs, fs + f0]'
              why: A line at the sample rate would be a copy of a constant, and this cosine has a mean of zero.
            - value: '[fs - f0, fs + f0]'
              why: That would follow from multiplying by a cosine. An impulse train also has a mean, which keeps the original line.
        verify: 'ok(v) = near(cos(2 * pi * v / fs), cos(2 * pi * f0 / fs)); count(answer) == countOf(f(v) = ok(v), 0, fc) and countOf(g(n) = ok(answer[n]), 1, count(answer)) == count(answer)'
        steps:
          - title: List the lines before sampling
            text: |
              A real cosine has two, at @{f0} kHz and $-@{f0}$ kHz.
          - title: Repeat them around each multiple of the sample rate
            text: |
              The originals stay. Around @{fs} kHz they appear at @{fs - f0} and @{fs + f0} kHz, and the next pair begins at @{2 * fs - f0} kHz.
          - title: Apply the cutoff
            text: |
              Only @{f0}, @{fs - f0} and @{fs + f0} kHz lie below @{fc} kHz.
        takeaway: Sampling puts a pair of images around every multiple of the sample rate.
      - id: rate-of-a-product
        title: A squared pulse on a carrier
        skill: 1
        kind: chain
        variants:
          - {B: 100, c: 500}
          - {B: 150, c: 1000}
          - {B: 40, c: 300}
        prompt: |
          With $t$ in seconds, what is the Nyquist rate (twice the highest frequency) of this signal?
          $$\left(\frac{\sin @{2 * B}\pi t}{\pi t}\right)^2\cos @{2 * c}\pi t$$
        number:
          answer: 2 * (2 * B + c)
          unit: Hz
          slips:
            - value: 2 * (B + c)
              why: That ignores the square, which doubles the pulse's bandwidth.
            - value: 2 * B + c
              why: That is the highest frequency, which must still be doubled.
            - value: 2 * c
              why: That treats the carrier as the highest frequency, but a sideband extends above it.
        verify: 'g(t) = (sin(2 * pi * B * t) / (pi * t))^2 * cos(2 * pi * c * t); d = 1 / (8 * c); edge = 2 * d * sumOf(f(n) = g((n - 0.5) * d) * cos(2 * pi * (answer / 2 - 10) * (n - 0.5) * d), 1, 8000); near(edge, 5, 0.02)'
        steps:
          - title: Find the bandwidth of the pulse in brackets
            text: |
              Matching $@{2 * B}\pi t$ with $2\pi Bt$ shows that its spectrum is flat up to @{B} Hz.
          - title: Allow for each multiplication
            text: |
              Top frequencies add when signals multiply. There are two copies of the pulse and a @{c} Hz cosine.
              $$@{B} + @{B} + @{c} = @{2 * B + c}\ \text{Hz}$$
          - title: Convert to a sample rate
            text: |
              The Nyquist rate is $2 \times @{2 * B + c} = @{2 * (2 * B + c)}$ Hz.
        takeaway: In a product, every factor adds its own highest frequency.
      - id: height-with-overlap
        title: A sampled spectrum where copies meet
        skill: 2
        kind: chain
        variants:
          - {H: 2, B: 40, fs: 50, f0: 20}
          - {H: 3, B: 30, fs: 40, f0: 25}
          - {H: 4, B: 40, fs: 60, f0: 35}
        let:
          p: H * (1 - f0 / B)
          q: H * (1 - (fs - f0) / B)
        prompt: |
          A signal has the real spectrum $X(f)$ shown. It is multiplied by unit-area impulses at $t = n/@{fs}$ s, for all integers $n$. What is the spectrum of the result at @{f0} Hz?
        figures:
          - alt: The spectrum is a triangle of height @{H} at 0 Hz, reaching zero at plus and minus @{B} Hz.
            plot: |
              x -40..40 "f (Hz)" step=10
              y 0..5 "X(f)" step=1
              axes height=130
              line -@{B},0 0,@{H} @{B},0
        number:
          answer: fs * (p + q)
          slips:
            - value: fs * p
              why: That counts only the central copy. The one centered on @{fs} Hz reaches down to @{fs - B} Hz.
            - value: p + q
              why: That leaves out the scale factor. Each copy is multiplied by the sample rate.
        verify: 's(t) = H * sin(pi * B * t)^2 / (B * (pi * t)^2); near(answer, H * B + 2 * sumOf(f(n) = s(n / fs) * cos(2 * pi * f0 * n / fs), 1, 1000), 0.001)'
        steps:
          - title: Find which copies reach this frequency
            text: |
              The central copy extends up to @{B} Hz, and the next one extends down to $@{fs} - @{B} = @{fs - B}$ Hz. Both cover @{f0} Hz.
          - title: Read the height of each triangle
            text: |
              The point is @{f0} Hz from one center and @{fs - f0} Hz from the other.
              $$\begin{aligned} @{H}(1 - @{f0}/@{B}) &= @{p} \\ @{H}(1 - @{fs - f0}/@{B}) &= @{q} \end{aligned}$$
          - title: Add and scale
            text: |
              Every harmonic of the impulse train has the coefficient $f_s$.
              $$@{fs}(@{p} + @{q}) = @{fs * (p + q)}$$
        takeaway: Below the Nyquist rate, neighboring copies of a lowpass spectrum add together and no filter can separate them.
      - id: bandpass-rate
        title: Sampling a narrow band slowly
        skill: 2
        kind: chain
        variants:
          - {lo: 20, hi: 24, ok: 17, w: [22, 15, 42]}
          - {lo: 30, hi: 35, ok: 19, w: [22, 32, 64]}
          - {lo: 40, hi: 46, ok: 25, w: [28, 43, 85]}
        let:
          k: ceil(2 * lo ./ w)
          m: floor(2 * lo / ok)
        prompt: |
          A real signal fills the two bands shown, $@{lo} < |f| < @{hi}$ kHz. At which of these sample rates can it be recovered exactly with an ideal bandpass filter?
        figures:
          - alt: The spectrum occupies @{lo} to @{hi} kHz, and the mirror image of that band at negative frequencies.
            plot: |
              x -50..50 "f (kHz)" ticks=-40,-20,0,20,40
              y 0..1.3 "Magnitude" bare
              axes height=90
              line -@{hi},0 -@{hi},0.6 -@{lo},1 -@{lo},0 blue
              line @{lo},0 @{lo},1 @{hi},0.6 @{hi},0 blue
        choice:
          show: '@{it} kHz'
          right: {value: ok}
          wrong:
            - value: w[1]
              why: Exceeding twice the band's width is not enough. A copy lands on @{k[1] * w[1] - hi} to @{k[1] * w[1] - lo} kHz.
            - value: w[2]
              why: Shifting the negative band by @{k[2]} times this rate puts it on @{k[2] * w[2] - hi} to @{k[2] * w[2] - lo} kHz.
            - value: w[3]
              why: Below the Nyquist rate, faster is not always safer. A copy lands on @{w[3] - hi} to @{w[3] - lo} kHz.
        verify: countOf(f(n) = n * answer / 2 > lo and n * answer / 2 < hi, 1, 20) == 0
        steps:
          - title: Follow the copies of the negative band
            text: |
              The copy with index $k$ runs from $kf_s - @{hi}$ to $kf_s - @{lo}$ kHz.
          - title: State when one hits the positive band
            text: |
              It overlaps if its top is above @{lo} kHz and its bottom is below @{hi} kHz.
              $$@{2 * lo} < kf_s < @{2 * hi}$$
          - title: Test the multiples of each rate
            text: |
              The rates @{w[1]}, @{w[2]} and @{w[3]} kHz have multiples in that range, at @{k[1] * w[1]}, @{k[2] * w[2]} and @{w[3]}. The multiples of @{ok} step from @{m * ok} to @{(m + 1) * ok} and miss it.
        takeaway: A bandpass signal survives slow sampling if no multiple of half the sample rate falls inside its band.
  - id: aliasing
    title: Aliasing and How to Prevent It
    cards:
      - title: High tones fold down
        text: |
          Adding a multiple of $f_s$ to a frequency changes none of its samples. An ideal reconstructor returns the version below $f_s/2$, the **alias**. Its frequency is the distance to the **nearest** multiple of $f_s$.

          Here a 4 Hz cosine is sampled at 5 Hz, and looks like 1 Hz. The subtraction actually gives $4 - 5 = -1$ Hz. Turning a negative frequency into a positive one reverses the phase, since $\cos(-a + \phi) = \cos(a - \phi)$.
        figures:
          - alt: A fast cosine and a dashed slow cosine pass through the same six samples, taken every 0.2 seconds.
            plot: |
              x 0..1 "t (s)" step=0.2
              y -1.2..1.2 "Value" bare
              axes height=110
              fn cos(8*pi*x) thin
              fn cos(2*pi*x) dashed orange
              scatter 0,1 0.2,0.309 0.4,-0.809 0.6,-0.809 0.8,0.309 1,1 white
      - title: Filter before you sample
        text: |
          An alias that lands on the wanted signal cannot be removed afterward, so an analog **anti-aliasing filter** goes before the sampler.

          To keep a band up to $B$ clean, the filter must stop everything from $f_s - B$ upward. Anything between $B$ and $f_s - B$ lands outside the band, and can be removed digitally.

          A Butterworth filter of order $n$ and cutoff $f_c$ divides power by $1 + (f/f_c)^{2n}$. An attenuation of $A$ decibels means dividing power by $10^{A/10}$.
    problems:
      - id: alias-of-a-tone
        title: What a fast vibration looks like
        skill: 3
        variants:
          - {f0: 1700, fs: 1000}
          - {f0: 2250, fs: 800}
          - {f0: 1880, fs: 500}
        let:
          k: round(f0 / fs)
        prompt: |
          A @{f0} Hz vibration is sampled at @{fs} Hz with no anti-aliasing filter. At what frequency between 0 and @{fs / 2} Hz does it appear?
        number:
          answer: k * fs - f0
          unit: Hz
          slips:
            - value: mod(f0, fs)
              why: That remainder is still above half of the sample rate, so it folds once more.
            - value: mod(f0, fs / 2)
              why: That subtracts multiples of half the sample rate. Only whole multiples leave the samples unchanged.
        verify: answer <= fs / 2 and near(cos(2 * pi * answer / fs), cos(2 * pi * f0 / fs))
        steps:
          - title: Find the nearest multiple of the sample rate
            text: |
              The tone lies between @{(k - 1) * fs} and @{k * fs} Hz, and is closer to @{k * fs} Hz.
          - title: Remove the whole cycles between samples
            text: |
              The sampler cannot see them.
              $$@{f0} - @{k * fs} = @{f0 - k * fs}\ \text{Hz}$$
          - title: Interpret the sign
            text: |
              A real tone has lines at both signs of its frequency, so it appears at @{k * fs - f0} Hz.
        takeaway: A tone appears at its distance from the nearest multiple of the sample rate.
      - id: rate-for-a-real-filter
        title: A sample rate to suit a filter
        skill: 4
        variants:
          - {B: 3, p: 4, s: 10}
          - {B: 5, p: 6, s: 12}
          - {B: 7, p: 8, s: 14}
        prompt: |
          A wanted signal below @{B} kHz arrives with noise at all frequencies. It passes through the analog filter shown and is sampled. A digital filter will later remove everything above @{B} kHz. What is the lowest sample rate that lets no alias into the wanted band?
        figures:
          - alt: The gain is 1 up to @{p} kHz, falls steadily to 0 at @{s} kHz, and stays at 0.
            plot: |
              x 0..16 "f (kHz)" step=2
              y 0..1.5 "Gain" step=0.5
              axes height=110
              line 0,1 @{p},1 @{s},0 16,0
        number:
          answer: B + s
          unit: kHz
          slips:
            - value: 2 * s
              why: That prevents all aliasing, but aliases above @{B} kHz do no harm here.
            - value: 2 * B
              why: That would do for the signal alone, but noise gets through up to @{s} kHz.
            - value: p + s
              why: That protects the filter's whole passband, which is wider than the wanted signal.
        verify: 'hit(v, r) = v > r / 2 and abs(v - r * round(v / r)) < B; countOf(f(n) = hit(n / 10, answer), 1, 10 * s) == 0 and countOf(g(n) = hit(n / 10, answer - 0.2), 1, 10 * s) > 0'
        steps:
          - title: Find the highest frequency that reaches the sampler
            text: |
              Some noise passes wherever the gain is not zero, which is up to @{s} kHz.
          - title: Find how low its alias falls
            text: |
              The first copy of the spectrum reaches down to $f_s - @{s}$ kHz.
          - title: Keep that edge out of the wanted band
            text: |
              It may overlap noise that will be discarded, but must not go below @{B} kHz.
              $$f_s = @{s} + @{B} = @{B + s}\ \text{kHz}$$
        takeaway: The sample rate need only reach the top of the wanted band plus the filter's stopband edge.
      - id: alias-with-phase
        title: The whole waveform after aliasing
        skill: 3
        kind: chain
        variants:
          - {f0: 70, fs: 100, ph: 40}
          - {f0: 170, fs: 200, ph: 25}
          - {f0: 55, fs: 80, ph: 60}
        let:
          fa: fs - f0
        prompt: |
          The signal $\cos(@{2 * f0}\pi t + @{ph}^\circ)$ is sampled at $t = n/@{fs}$ s, for all integers $n$. An ideal lowpass reconstructor with a cutoff of @{fs / 2} Hz draws a curve through the samples. What is that curve?
        choice:
          show: '$\cos(@{2 * it[1]}\pi t @{signed(it[2])}^\circ)$'
          right: {value: '[fa, -ph]'}
          wrong:
            - value: '[fa, ph]'
              why: The frequency comes out negative, and making it positive changes the sign of the phase too.
            - value: '[f0 - fs / 2, ph]'
              why: That subtracts half of the sample rate, which would negate every second sample.
            - value: '[f0, ph]'
              why: That fits the samples, but @{f0} Hz is above the reconstructor's cutoff.
        verify: answer[1] < fs / 2 and countOf(f(n) = abs(cosd(360 * answer[1] * n / fs + answer[2]) - cosd(360 * f0 * n / fs + ph)) < 1e-9, 0, 9) == 10
        steps:
          - title: Compare the tone with the cutoff
            text: |
              Its frequency is @{f0} Hz, which is above @{fs / 2} Hz. The output will be a slower wave with the same samples.
          - title: Subtract the sample rate
            text: |
              That removes one whole turn for each sample and leaves $@{f0} - @{fs} = @{-fa}$ Hz.
              $$\cos(-@{2 * fa}\pi t + @{ph}^\circ)$$
          - title: Rewrite it with a positive frequency
            text: |
              A cosine is even, so its whole argument can be negated.
              $$\cos(@{2 * fa}\pi t - @{ph}^\circ)$$
        takeaway: A tone just below a multiple of the sample rate aliases with its phase reversed.
      - id: two-rates-one-tone
        title: Unmasking a tone with two sample rates
        skill: 3
        kind: chain
        variants:
          - {r1: 100, a1: 30, r2: 120, a2: 50, f0: 170, bad: 70, lo: 100, hi: 250, c: [130, 170, 230], d: [10, 50, 10]}
          - {r1: 80, a1: 12, r2: 100, a2: 28, f0: 172, bad: 228, lo: 80, hi: 200, c: [92, 148, 172], d: [8, 48, 28]}
          - {r1: 200, a1: 60, r2: 250, a2: 90, f0: 340, bad: 660, lo: 200, hi: 500, c: [260, 340, 460], d: [10, 90, 40]}
        prompt: |
          A machine hums at one frequency between @{lo} and @{hi} Hz. Sampled at @{r1} Hz with no filter, the hum appears at @{a1} Hz. Sampled at @{r2} Hz, it appears at @{a2} Hz. What is its true frequency?
        number:
          answer: f0
          unit: Hz
          slips:
            - value: c[1]
              why: That fits the reading at @{r1} Hz, but would appear at @{d[1]} Hz with the other rate.
            - value: bad
              why: That fits both readings, but lies outside the known range.
        verify: answer > lo and answer < hi and near(cos(2 * pi * answer / r1), cos(2 * pi * a1 / r1)) and near(cos(2 * pi * answer / r2), cos(2 * pi * a2 / r2))
        steps:
          - title: List the tones that fit one reading
            text: |
              The hum is @{a1} Hz above or below a multiple of @{r1} Hz. In the known range, that allows @{c[1]}, @{c[2]} and @{c[3]} Hz.
          - title: Predict the other reading for each
            text: |
              Measure from the nearest multiple of @{r2} Hz.

              | Tone (Hz) | Alias (Hz) |
              |---|---|
              | @{c[1]} | @{d[1]} |
              | @{c[2]} | @{d[2]} |
              | @{c[3]} | @{d[3]} |
          - title: Keep the one that fits both
            text: |
              Only @{f0} Hz would appear at @{a2} Hz.
        takeaway: One alias leaves a list of candidates, and a second sample rate can choose among them.
      - id: butterworth-cutoff
        title: Choosing an anti-aliasing cutoff
        skill: 4
        kind: chain
        variants:
          - {fs: 48, B: 4, n: 2, A: 30}
          - {fs: 20, B: 2, n: 3, A: 40}
          - {fs: 100, B: 10, n: 4, A: 60}
        let:
          R: 10^(A / 10)
          r: (R - 1)^(1 / (2 * n))
        prompt: |
          A converter samples at @{fs} kHz, and only the band below @{B} kHz is wanted. Its anti-aliasing filter has
          $$|H|^2 = \frac{1}{1 + (f/f_c)^@{2 * n}}$$
          Anything that would alias **into the wanted band** must be attenuated by at least @{A} dB. What is the highest $f_c$ allowed?
        number:
          answer: (fs - B) / r
          significant: 3
          unit: kHz
          slips:
            - value: fs / 2 / r
              why: That demands the full attenuation at @{fs / 2} kHz, but tones there do not land in the wanted band.
            - value: (fs - B) / (sqrt(R) - 1)^(1 / (2 * n))
              why: That converts the decibels into an amplitude ratio, but the formula gives a power ratio.
            - value: fs / r
              why: Tones as low as @{fs - B} kHz already fold into the band, and they are attenuated less.
        verify: 'worst = root(f(v) = cos(2 * pi * v / fs) - cos(2 * pi * B / fs), fs / 2, fs); near(10 * log10(1 + (worst / answer)^(2 * n)), A)'
        steps:
          - title: Find the hardest frequency to reject
            text: |
              The lowest tone that folds into the band is at $@{fs} - @{B} = @{fs - B}$ kHz. Every higher one is attenuated more.
          - title: Turn the decibels into a power ratio
            text: |
              At that tone, power must be divided by $10^@{A / 10}$.
              $$1 + (@{fs - B}/f_c)^@{2 * n} = @{commas(R)}$$
          - title: Solve for the cutoff
            text: |
              Subtracting 1 and taking the @{ordinal(2 * n)} root gives a frequency ratio of @{sig(r, 4)}.
              $$f_c = \frac{@{fs - B}}{@{sig(r, 4)}} \approx @{sig((fs - B) / r, 3)}\ \text{kHz}$$
              This is above @{B} kHz, so the wanted band still passes.
        takeaway: Design an anti-aliasing filter at the lowest frequency that can fold into the band that you keep.
  - id: rebuilding-and-resampling
    title: Rebuilding and Resampling
    cards:
      - title: Three ways to fill the gaps
        text: |
          Let the samples be $T$ apart. A **zero-order hold** keeps each one until the next arrives. **Linear interpolation** joins neighbors with straight lines. **Ideal reconstruction** gives every sample a sinc pulse, so even distant samples contribute. A sample that is $d$ periods away has the weight
          $$\frac{\sin\pi d}{\pi d}$$
          Halfway between samples of 2 and 6, the hold gives 2 and the line gives 4. If all other samples are zero, the ideal value is $(2 + 6) \times 2/\pi \approx 5.09$.
      - title: A hold is a poor lowpass filter
        text: |
          Ideal reconstruction passes the central copy of the spectrum evenly and removes all the **images**. A hold has a rectangular impulse response, so its gain, relative to zero frequency, is
          $$\left|\frac{\sin(\pi f/f_s)}{\pi f/f_s}\right|$$
          It droops to $2/\pi \approx 0.64$ at $f_s/2$, and only weakens the images. Linear interpolation has a triangular response, which is two such rectangles convolved, so its gain is the square of this.
      - title: Changing the rate
        text: |
          A sequence's frequency $\Omega = 2\pi f/f_s$ is in radians per sample, and its spectrum repeats every $2\pi$.

          **Downsampling** keeps every $M$th sample, which multiplies $\Omega$ by $M$. Anything that was above $\pi/M$ aliases, so a **decimator** filters it out first.

          **Upsampling** puts $L - 1$ zeros after each sample, which divides every frequency by $L$, including those of the repeats. An **interpolator** removes these images with a cutoff of $\pi/L$, and needs a gain of $L$ to restore the amplitude.
    problems:
      - id: three-reconstructions
        title: One instant between samples
        skill: 5
        variants:
          - {v: [3, 6, 2]}
          - {v: [6, 2, 5]}
        let:
          ideal: 2 / pi * (v[2] + v[3] - v[1] / 3)
        prompt: |
          The plot shows the only nonzero samples of a signal, taken 1 s apart. Match each method of reconstruction to its value at $t = 1.5$ s. Neither interpolator adds any delay.
        figures:
          - alt: The samples at 0, 1 and 2 seconds are @{v}. The samples on either side are zero.
            plot: |
              x -1.5..3.5 "t (s)" step=1
              y 0..7 "Sample" step=1
              axes height=150
              stem -1,0 0,@{v[1]} 1,@{v[2]} 2,@{v[3]} 3,0
        match:
          - left: Zero-order hold
            right: '@{fix(v[2], 2)}'
            why: It is still holding the sample from 1 s.
          - left: Linear interpolation
            right: '@{fix((v[2] + v[3]) / 2, 2)}'
            why: At the midpoint, a straight line gives the average of its ends.
          - left: Ideal sinc interpolation
            right: '@{fix(ideal, 2)}'
            why: All three samples contribute, the farthest with a negative weight.
        verify: 's = sumOf(f(n) = v[n + 1] * sin(pi * (1.5 - n)) / (pi * (1.5 - n)), 0, 2); near(s, integrate(g(w) = v[1] * cos(w * 1.5) + (v[2] + v[3]) * cos(w / 2), 0, pi) / pi)'
        steps:
          - title: Start with the methods that use only neighbors
            text: |
              The hold keeps the latest sample, @{v[2]}. The line is halfway from there to @{v[3]}, at @{(v[2] + v[3]) / 2}.
          - title: Find the sinc weights
            text: |
              A sample half a period away has the weight $2/\pi$. The one at time zero is 1.5 periods away, and has $-2/(3\pi)$.
          - title: Add the weighted samples
            text: |
              Taking out the common factor gives
              $$\frac{2}{\pi}\left(@{v[2]} + @{v[3]} - \frac{@{v[1]}}{3}\right) \approx @{fix(ideal, 2)}$$
        takeaway: All three methods agree at the samples, but between them they use one sample, two, or all of them.
      - id: keep-every-mth
        title: A tone after samples are discarded
        skill: 6
        variants:
          - {w: 0.4, M: 3}
          - {w: 0.35, M: 4}
          - {w: 0.34, M: 5}
        prompt: |
          The sequence $x[n] = \cos(@{w}\pi n)$ is downsampled with no filter, giving $y[n] = x[@{M}n]$. The result equals $\cos(a\pi n)$ for one $a$ between 0 and 1. What is $a$?
        number:
          answer: round(2 - M * w, 6)
          slips:
            - value: w / M
              why: Discarding samples makes the phase move farther between those that are left, not less far.
            - value: M * w - 1
              why: That subtracts $\pi$, but discrete frequencies repeat only every $2\pi$.
        verify: answer <= 1 and countOf(f(n) = abs(cos(answer * pi * n) - cos(w * pi * M * n)) < 1e-9, 0, 9) == 10
        steps:
          - title: Find the new phase step
            text: |
              Each kept sample is @{M} old samples after the last, so the step is $@{M} \times @{w}\pi = @{M * w}\pi$.
          - title: Remove a whole turn
            text: |
              That exceeds $\pi$, so the tone aliases. A step of $@{M * w}\pi$ is the same as one of $@{round(M * w - 2, 6)}\pi$.
          - title: Use the symmetry of the cosine
            text: |
              The sign makes no difference, so $a = @{round(2 - M * w, 6)}$. A decimator's filter would have removed this tone, since it lay above $\pi/@{M}$.
        takeaway: Downsampling stretches the spectrum, and whatever passes pi folds back.
      - id: zeros-between-samples
        title: Tones after zeros are inserted
        skill: 6
        kind: chain
        variants:
          - {f0: 1, fs: 8}
          - {f0: 3, fs: 10}
          - {f0: 2, fs: 12}
        prompt: |
          A @{f0} kHz tone is sampled at @{fs} kHz. Two zeros are inserted after every sample, with no digital filtering. The new sequence is played through an ideal reconstructor at @{3 * fs} kHz. Which frequencies does the output contain?
        choice:
          show: '@{it} kHz'
          right: {value: '[f0, fs - f0, fs + f0]'}
          wrong:
            - value: '[f0]'
              why: That is the result after an interpolation filter. The zeros alone leave images in the band.
            - value: '[f0, 2 * f0, 3 * f0]'
              why: Inserting zeros is linear. It makes images around the old sample rate, not harmonics of the tone.
            - value: '[f0, fs + f0]'
              why: That misses the image of the negative line, just below the old sample rate.
        verify: 'ok(v) = near(cos(2 * pi * v * 3 / (3 * fs)), cos(2 * pi * f0 / fs)); count(answer) == countOf(f(v) = ok(v), 0, 1.5 * fs) and countOf(g(n) = ok(answer[n]), 1, count(answer)) == count(answer)'
        steps:
          - title: See what the zeros change in real time
            text: |
              The rate has tripled too, so the nonzero samples occur just when they did before. The spectrum in hertz keeps its lines at $@{fs}k \pm @{f0}$ kHz.
          - title: Find the band that is now played
            text: |
              The reconstructor passes everything up to half of the new rate, which is @{1.5 * fs} kHz.
          - title: List the lines in that band
            text: |
              They are @{f0}, @{fs - f0} and @{fs + f0} kHz. The next, at @{2 * fs - f0} kHz, is too high.
        takeaway: Inserting zeros widens the band that is played, which exposes images that a filter must then remove.
      - id: image-after-a-hold
        title: The strongest unwanted tone from a converter
        skill: 5
        kind: chain
        variants:
          - {f0: 2, fs: 10}
          - {f0: 1, fs: 8}
          - {f0: 18, fs: 48}
        let:
          fi: fs - f0
        prompt: |
          A converter plays samples of a sinusoid of @{f0} kHz at a rate of @{fs} kHz, holding each for one full sample period. No other filter follows. By how many decibels is the strongest image in the output weaker than the wanted tone in the output?
        number:
          answer: 20 * log10(fi / f0)
          decimals: 1
          unit: dB
          slips:
            - value: 10 * log10(fi / f0)
              why: That uses 10 times the logarithm for a ratio of amplitudes.
            - value: 20 * log10((fs + f0) / f0)
              why: That is the image at @{fs + f0} kHz. The one below the sample rate is stronger.
            - value: 40 * log10(fi / f0)
              why: That squares the gain, as linear interpolation would.
        verify: 'w(v, n) = cos(2 * pi * f0 * n / fs) * (exp(-2i * pi * v * n / fs) - exp(-2i * pi * v * (n + 1) / fs)) / v; near(10^(answer / 20), hypot(sumOf(a(n) = re(w(f0, n)), 1, fs), sumOf(b(n) = im(w(f0, n)), 1, fs)) / hypot(sumOf(c(n) = re(w(fs - f0, n)), 1, fs), sumOf(d(n) = im(w(fs - f0, n)), 1, fs)))'
        steps:
          - title: Locate the nearest image
            text: |
              It is at $@{fs} - @{f0} = @{fi}$ kHz. Before the hold acts, it is exactly as strong as the wanted tone.
          - title: Compare the hold's gain at the two frequencies
            text: |
              The gain is $\sin(\pi f/f_s)$ divided by $\pi f/f_s$. The two angles add up to $\pi$, so their sines are equal. The amplitudes therefore go as $1/f$.
          - title: Express the ratio in decibels
            text: |
              The wanted tone is larger by the ratio of the frequencies.
              $$20\log_{10}\left(\frac{@{fi}}{@{f0}}\right) \approx @{fix(20 * log10(fi / f0), 1)}\ \text{dB}$$
        takeaway: After a zero-order hold, a tone and its images have amplitudes that are inversely proportional to their frequencies.
      - id: rational-rate-change
        title: One filter for a change of rate
        skill: 6
        kind: chain
        variants:
          - {a: 48, b: 32, L: 2, M: 3}
          - {a: 24, b: 32, L: 4, M: 3}
          - {a: 50, b: 30, L: 3, M: 5}
        prompt: |
          A signal that fills its whole band is converted from @{a} kHz to @{b} kHz. It is upsampled by inserting zeros, passed through one ideal lowpass filter, and downsampled, using the smallest whole factors. Which filter keeps the most bandwidth at its original amplitude, with no images or aliases? Cutoffs are in radians per sample.
        choice:
          show: 'Cutoff $\pi/@{it[1]}$, gain @{it[2]}'
          right: {value: '[max(L, M), L]'}
          wrong:
            - value: '[min(L, M), L]'
              why: '@{L < M ? "That removes the images, but passes frequencies that alias at the lower output rate." : "That prevents aliasing at the output, but lets part of an image through."}'
            - value: '[max(L, M), 1]'
              why: Inserting zeros divides each tone's amplitude by @{L}, and nothing else restores it.
            - value: '[L * M, L]'
              why: The two limits apply to the same signal, so only the tighter one matters. Multiplying the factors wastes bandwidth.
        verify: 'mid = lcm(a, b); near(mid / 2 / answer[1], min(a, b) / 2) and near(answer[2] * a / mid, 1)'
        steps:
          - title: Reduce the ratio of the rates
            text: |
              Since $@{b}/@{a} = @{L}/@{M}$, we go up by @{L} and down by @{M}. The filter runs at @{a * L} kHz.
          - title: Meet both limits on the cutoff
            text: |
              Images begin at $\pi/@{L}$, and anything above $\pi/@{M}$ would alias. The lower of these is $\pi/@{max(L, M)}$, which is @{min(a, b) / 2} kHz.
          - title: Restore the amplitude
            text: |
              Only one sample in @{L} is nonzero, so smoothing divides the level by @{L}. Discarding samples does not change it, so the gain must be @{L}.
        takeaway: A resampling filter takes its cutoff from the larger factor and its gain from the upsampling factor.
