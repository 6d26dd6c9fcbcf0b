skills:
  - Find the lowest sampling rate that a signal allows
  - Find where an undersampled tone appears
  - Identify an analog filter's type, order, and cutoff
  - Find a digital filter's output by convolution or recursion
  - Move between sequences, difference equations, and z-transforms
  - Tell FIR from IIR filters and test their stability
lessons:
  - id: sampling-and-aliasing
    title: Sampling and Aliasing
    cards:
      - title: The Nyquist rate
        text: |
          A low-pass signal can be rebuilt from its samples if they are taken faster than **twice its highest frequency**. That limit is the **Nyquist rate**.

          Find the highest frequency in hertz first: $\cos(500\pi t)$ is at 250 Hz, so its Nyquist rate is 500 Hz.

          Adding signals creates no new frequencies, but multiplying them does.
          $$\begin{aligned} 2\cos a\cos b = {}&\cos(a + b) \\ &+ \cos(a - b) \end{aligned}$$
          So the highest frequencies of the factors add, and squaring a signal doubles its bandwidth.
      - title: Where a tone lands
        text: |
          Samples taken at a rate $f_s$ cannot tell a tone at $f$ from one at $kf_s \pm f$, for any whole $k$. After ideal reconstruction, the tone appears at its **distance from the nearest multiple of** $f_s$, which is between 0 and $f_s/2$.

          At $f_s = 100$ Hz, tones at 70 Hz and 130 Hz both appear at 30 Hz. A tone that lies below the nearest multiple also has the sign of its phase reversed.
        figures:
          - alt: For sampling at 100 Hz, the apparent frequency zigzags from 0 up to 50 Hz and back every 100 Hz. Inputs of 70 Hz and 130 Hz both give 30 Hz.
            plot: |
              x 0..200 "Input (Hz)" step=50
              y 0..60 "Appears at (Hz)" step=10
              axes height=120
              line 0,0 50,50 100,0 150,50 200,0
              point 70,30 "70"
              point 130,30 "130"
      - title: Real filters need room
        text: |
          Aliasing cannot be undone, so an analog low-pass filter goes **before** the sampler. Well above its corner, a filter of order $n$ falls by $20n$ dB for each decade of frequency.

          To protect a band from 0 to $f_b$, note that the lowest frequency that folds into it is $f_s - f_b$. With a 3 kHz band sampled at 20 kHz, the filter must have done its job by 17 kHz.
    problems:
      - id: four-tones-sampled
        title: Four tones through one sampler
        skill: 2
        variants:
          - {s: 10, F: [4, 7, 12, 19]}
          - {s: 16, F: [7, 11, 18, 29]}
        prompt: |
          A sampler runs at @{s} kHz with no anti-aliasing filter. Match each input tone to the frequency at which it appears after ideal reconstruction.
        match:
          - left: '@{F[1]} kHz in'
            right: '@{F[1]} kHz out'
            why: It is below half the sampling rate, so it is unchanged.
          - left: '@{F[2]} kHz in'
            right: '@{s - F[2]} kHz out'
            why: It lies that far below the sampling rate.
          - left: '@{F[3]} kHz in'
            right: '@{F[3] - s} kHz out'
            why: It lies that far above the sampling rate.
          - left: '@{F[4]} kHz in'
            right: '@{2 * s - F[4]} kHz out'
            why: It lies that far below twice the sampling rate.
        steps:
          - title: Find the range that the output can occupy
            text: |
              Reconstruction keeps 0 to @{s / 2} kHz. Only the @{F[1]} kHz tone is already there.
          - title: Fold the tones near the sampling rate
            text: |
              Each appears at its distance from @{s} kHz: $@{s} - @{F[2]} = @{s - F[2]}$ and $@{F[3]} - @{s} = @{F[3] - s}$.
          - title: Fold the highest tone
            text: |
              Its nearest multiple of the sampling rate is @{2 * s} kHz, and $@{2 * s} - @{F[4]} = @{2 * s - F[4]}$.
        takeaway: A sampled tone appears at its distance from the nearest multiple of the sampling rate.
      - id: rate-after-squaring
        title: Sampling the product of two signals
        skill: 1
        variants:
          - {a: 4, b: 5}
          - {a: 6, b: 2.5}
          - {a: 3, b: 8}
        prompt: |
          The spectrum of $x(t)$ extends from 0 to @{a} kHz, and that of $y(t)$ from 0 to @{b} kHz. What is the Nyquist rate of $x^2(t)\,y(t)$?
        number:
          answer: 2 * (2 * a + b)
          unit: kHz
          slips:
            - value: 2 * a + b
              why: That is the highest frequency in the product. The Nyquist rate is twice that.
            - value: 2 * max(a, b)
              why: That would suit a sum of the signals. A product creates higher frequencies.
            - value: 2 * (a + b)
              why: That counts $x$ once, but it is a factor twice.
        verify: 'c(f) = abs(sumOf(g(k) = cos(2 * pi * a * k / 50)^2 * cos(2 * pi * b * k / 50) * cos(2 * pi * f * k / 50), 0, 99)); answer == max(filter(1:48, ok(r) = c(r / 2) > 1))'
        steps:
          - title: Find the bandwidth of the square
            text: |
              Multiplying two tones creates their sum frequency, so $x$ times itself reaches $@{a} + @{a} = @{2 * a}$ kHz.
          - title: Bring in the other factor
            text: |
              Multiplying by $y$ adds its highest frequency too, giving $@{2 * a} + @{b} = @{2 * a + b}$ kHz.
          - title: Allow two samples for the fastest cycle
            text: |
              The Nyquist rate is twice the top of the product's spectrum.
              $$2 \times @{2 * a + b} = @{2 * (2 * a + b)}\ \text{kHz}$$
        takeaway: When signals are multiplied, their bandwidths add.
      - id: rate-for-expression
        title: Nyquist rate of a modulated signal
        skill: 1
        kind: chain
        variants:
          - {a: 5000, b: 2000, c: 4000}
          - {a: 900, b: 600, c: 800}
          - {a: 7000, b: 3000, c: 6000}
        prompt: |
          With $t$ in seconds, what is the Nyquist rate of this signal?
          $$\begin{aligned} x = {}&3\sin(@{a}\pi t) \\ &+ 8\cos(@{b}\pi t)\cos(@{c}\pi t) \end{aligned}$$
        choice:
          show: '@{commas(it)} samples/s'
          right: {value: b + c}
          wrong:
            - value: a
              why: That doubles the highest frequency written. The product hides a higher one.
            - value: (b + c) / 2
              why: That is the highest frequency present, which still has to be doubled.
            - value: 2 * (b + c)
              why: That reads each coefficient of $\pi t$ as a frequency in hertz. The coefficient is $2f$.
        verify: 'x(t) = 3 * sin(a * pi * t) + 8 * cos(b * pi * t) * cos(c * pi * t); m(f) = hypot(sumOf(g(k) = x(k / 20000) * cos(pi * f * k / 10000), 0, 399), sumOf(h(k) = x(k / 20000) * sin(pi * f * k / 10000), 0, 399)); m(answer / 2) > 1 and answer > a'
        steps:
          - title: Convert each argument to hertz
            text: |
              Each has the form $2\pi ft$. The sine is at @{a / 2} Hz, and the two cosines are at @{b / 2} Hz and @{c / 2} Hz.
          - title: Expand the product
            text: |
              A product of cosines holds their difference and their sum, here @{(c - b) / 2} Hz and
              $$@{b / 2} + @{c / 2} = @{(b + c) / 2}\ \text{Hz}$$
          - title: Double the highest component
            text: |
              That sum is above the sine's frequency, so it sets the rate.
              $$2 \times @{(b + c) / 2} = @{b + c}$$
        takeaway: Expand products into sums before looking for the highest frequency.
      - id: tone-from-two-rates
        title: Finding a tone from two aliases
        skill: 2
        kind: chain
        variants:
          - {s: 10, a: 3, r: 12, b: 1, F: 23, W: [17, 25, 27]}
          - {s: 8, a: 3, r: 10, b: 1, F: 19, W: [13, 9, 27]}
          - {s: 20, a: 6, r: 25, b: 9, F: 34, W: [26, 41, 46]}
        prompt: |
          A single interfering tone is sampled with no anti-aliasing filter. It appears at @{a} kHz when sampled at @{s} kHz, and at @{b} kHz when sampled at @{r} kHz. Which of these could be its true frequency?
        choice:
          show: '@{it} kHz'
          right: {value: F}
          wrong:
            - value: W[1]
              why: That fits the @{s} kHz test, but at @{r} kHz it would appear at @{abs(W[1] - r * round(W[1] / r))} kHz.
            - value: W[2]
              why: That fits the @{r} kHz test, but at @{s} kHz it would appear at @{abs(W[2] - s * round(W[2] / s))} kHz.
            - value: W[3]
              why: That explains only the @{a} kHz result. It lies @{abs(W[3] - r * round(W[3] / r))} kHz from the nearest multiple of @{r} kHz, not @{b} kHz.
        verify: near(cos(2 * pi * answer / s), cos(2 * pi * a / s)) and near(cos(2 * pi * answer / r), cos(2 * pi * b / r))
        steps:
          - title: List the tones that fit one test
            text: |
              The tone lies @{a} kHz to either side of a multiple of @{s} kHz. In kHz, that allows @{[a, s - a, s + a, 2 * s - a, 2 * s + a, 3 * s - a]} and so on.
          - title: List the tones that fit the other
            text: |
              It also lies @{b} kHz from a multiple of @{r} kHz, which allows @{[b, r - b, r + b, 2 * r - b, 2 * r + b, 3 * r - b]} and so on.
          - title: Look for a frequency on both lists
            text: |
              One tone must explain both results. Of those offered, only @{F} kHz does.
        takeaway: One alias fits many tones, and a second sampling rate narrows them down.
      - id: rate-with-real-filter
        title: Sampling behind a real filter
        skill: 1
        kind: chain
        variants:
          - {b: 4, n: 4, A: 48}
          - {b: 10, n: 3, A: 42}
          - {b: 20, n: 6, A: 60}
        let:
          d: A / (20 * n)
          F: b * 10^d
        prompt: |
          A system must capture 0 to @{b} kHz. Its anti-aliasing filter is modeled as flat to @{b} kHz, and falling at @{20 * n} dB per decade above that. Anything that aliases into the 0 to @{b} kHz band must be attenuated by at least @{A} dB; aliases above that band are removed later. The lowest usable sampling rate is most nearly:
        choice:
          show: '@{fix(it, 0)} kHz'
          right: {value: F + b}
          wrong:
            - value: 2 * b
              why: That needs an ideal filter. This one barely weakens the tones just above @{b} kHz.
            - value: F
              why: That is where the filter reaches @{A} dB. At that rate, tones up to @{b} kHz lower would still fold into the band.
            - value: 2 * F
              why: That keeps aliases out of everything up to half the sampling rate, which is more than is required.
        verify: 'answer > b and near(20 * log10(((answer - b) / b)^n), A)'
        steps:
          - title: Find how far the filter must fall
            text: |
              At @{20 * n} dB per decade, @{A} dB takes $@{A}/@{20 * n} = @{d}$ of a decade.
          - title: Find the frequency where it gets there
            text: |
              A decade is a factor of 10, counted from the corner.
              $$@{b} \times 10^{@{d}} \approx @{fix(F, 1)}\ \text{kHz}$$
          - title: Keep the less attenuated tones out of the band
            text: |
              The lowest tone that folds into the band is at $f_s - @{b}$ kHz. That must be no lower than the frequency just found.
              $$f_s = @{fix(F, 1)} + @{b} \approx @{fix(F + b, 0)}\ \text{kHz}$$
        takeaway: The sampling rate must be at least the band edge plus the frequency where the filter has done its job.
      - id: reconstructed-tone
        title: What comes out of the reconstruction filter
        skill: 2
        kind: chain
        variants:
          - {f: 1300, s: 800, p: 40}
          - {f: 2600, s: 1000, p: 25}
          - {f: 1100, s: 600, p: 60}
        let:
          k: round(f / s)
          a: k * s - f
        prompt: |
          The signal $\cos(@{2 * f}\pi t + @{p}^\circ)$ is sampled at @{s} samples per second, with one sample at $t = 0$. It is rebuilt by an ideal reconstruction filter that passes up to half the sampling rate. What is the output?
        choice:
          show: '$\cos(@{2 * it[1]}\pi t @{signed(it[2])}^\circ)$'
          right: {value: '[a, -p]'}
          wrong:
            - value: '[a, p]'
              why: That has the right frequency, but making a negative frequency positive also reverses the phase.
            - value: '[s - a, p]'
              why: That tone fits the samples, but @{s - a} Hz is above the filter's @{s / 2} Hz limit.
            - value: '[s / 2 - a, -p]'
              why: That frequency comes from subtracting multiples of half the sampling rate. Samples are unchanged only by multiples of the full rate.
        verify: 'answer[1] < s / 2 and sumOf(g(n) = abs(cosd(360 * f * n / s + p) - cosd(360 * answer[1] * n / s + answer[2])), 0, 8) < 1e-6'
        steps:
          - title: Compare the tone with the sampling rate
            text: |
              Its frequency is $@{2 * f}/2 = @{f}$ Hz. That is above @{s / 2} Hz, so it aliases.
          - title: Shift by the nearest multiple of the rate
            text: |
              Removing whole cycles between samples leaves every sample as it was.
              $$@{f} - @{k}(@{s}) = -@{a}\ \text{Hz}$$
              So the samples also fit $\cos(-@{2 * a}\pi t + @{p}^\circ)$.
          - title: Rewrite with a positive frequency
            text: |
              A cosine is unchanged when its whole argument is negated, phase included.
              $$y = \cos(@{2 * a}\pi t - @{p}^\circ)$$
        takeaway: A tone just below a multiple of the sampling rate folds over, and its phase changes sign.
  - id: analog-and-digital-filters
    title: Analog and Digital Filters
    cards:
      - title: Test a filter at its extremes
        text: |
          Check the gain at $s = 0$ and as $s \to \infty$. A **low-pass** filter passes only the first, a **high-pass** only the second, a **band-pass** neither, and a **band-stop** both. In a circuit, a capacitor is open at DC and a short at high frequency. The **order** is the degree of the denominator.

          A first-order RC filter is 3 dB down at
          $$f_c = \frac{1}{2\pi RC}$$
          where $R$ is the resistance that the capacitor sees. With 1 kΩ and 1 µF, that is 159 Hz. An inverting op-amp filter has the gain $-Z_f/Z_{in}$.
      - title: Order sets the steepness
        text: |
          A **Butterworth** low-pass filter of order $n$, with its 3 dB cutoff at $f_c$, has
          $$|H|^2 = \frac{1}{1 + (f/f_c)^{2n}}$$
          Its attenuation in decibels is 10 times the base-10 log of that denominator. At twice the cutoff, a second-order filter gives $10\log_{10}(17) \approx 12.3$ dB. To design one, solve for $n$ and round **up**.
      - title: Two ways to run a digital filter
        text: |
          Each input sample launches a scaled, delayed copy of the impulse response $h$. Adding the copies is **convolution**.
          $$y[n] = \sum_k x[k]\,h[n - k]$$
          The two indexes in each product add to $n$. So $\{1, 2\}$ convolved with $\{3, 4\}$ is $\{3, 10, 8\}$.

          A **difference equation** gives each output from the inputs and earlier outputs, so work forward one sample at a time. From rest, $y[n] = 0.2y[n-1] + x[n]$ turns a unit step into 1, 1.2, 1.24 and so on.
    problems:
      - id: four-filter-types
        title: Four second-order filters
        skill: 3
        prompt: |
          Four filters share the denominator $D(s) = s^2 + 20s + 400$. Match each transfer function to its type.
        match:
          - left: $400/D(s)$
            right: Low-pass
            why: Its gain is 1 at DC and falls to zero at high frequency.
          - left: $s^2/D(s)$
            right: High-pass
            why: Its gain is zero at DC and tends to 1 at high frequency.
          - left: $20s/D(s)$
            right: Band-pass
            why: Its gain is zero at both extremes and 1 at 20 rad/s.
          - left: $(s^2 + 400)/D(s)$
            right: Band-stop
            why: Its gain is 1 at both extremes and zero at 20 rad/s.
        steps:
          - title: Test each filter at DC
            text: |
              At $s = 0$, only the numerators that contain 400 are not zero. Those two pass low frequencies.
          - title: Test each at very high frequency
            text: |
              The denominator grows as $s^2$, so only the numerators that contain $s^2$ keep up with it.
          - title: Test the middle
            text: |
              At $s = j20$, the terms $s^2$ and 400 cancel. That blocks $(s^2 + 400)/D$ completely, and makes $20s/D$ equal to 1.
        takeaway: The numerator of a second-order filter decides its type.
      - id: one-convolution-sample
        title: One sample of a filter's output
        skill: 4
        variants:
          - {X: [2, -1, 3, 4], H: [3, 2, -2]}
          - {X: [1, 4, -2, 5], H: [2, -3, 4]}
          - {X: [3, 2, 5, -1], H: [4, 1, -3]}
        prompt: |
          A filter has the impulse response $h[n] = \{@{H}\}$, and its input is $x[n] = \{@{X}\}$. Both start at $n = 0$ and are zero elsewhere. What is the output $y[3]$?
        number:
          answer: H[1] * X[4] + H[2] * X[3] + H[3] * X[2]
          slips:
            - value: H[1] * X[2] + H[2] * X[3] + H[3] * X[4]
              why: That slides $h$ along without reversing it. The newest input goes with $h[0]$.
            - value: H[1] * X[3] + H[2] * X[2] + H[3] * X[1]
              why: That is the third output, $y[2]$. The index starts at zero.
        verify: 'P(z) = dot(X, [1, z, z^2, z^3]) * dot(H, [1, z, z^2]); near(answer, sumOf(f(k) = re(P(exp(i * pi * k / 4)) * exp(-3i * pi * k / 4)), 0, 7) / 8)'
        steps:
          - title: Pair the samples whose indexes add to three
            text: |
              Each $h[k]$ weights the input from $k$ samples earlier. So $h[0]$ goes with $x[3]$, $h[1]$ with $x[2]$, and $h[2]$ with $x[1]$.
          - title: Check the remaining input
            text: |
              The sample $x[0]$ would pair with $h[3]$, which is zero, so it has already left the filter.
          - title: Multiply and add
            text: |
              The impulse response runs forward while the input runs backward.
              $$\begin{aligned} &(@{H[1]})(@{X[4]}) + (@{H[2]})(@{X[3]}) + (@{H[3]})(@{X[2]}) \\ &= @{H[1] * X[4] + H[2] * X[3] + H[3] * X[2]} \end{aligned}$$
        takeaway: In a convolution sum, the two indexes of every product add to the index of the output.
      - id: op-amp-filter
        title: Type and cutoff of an active filter
        skill: 3
        kind: chain
        variants:
          - {R1: 10, R2: 47, C: 22}
          - {R1: 4.7, R2: 33, C: 10}
          - {R1: 20, R2: 100, C: 47}
        let:
          f: 1e6 / (2 * pi * R1 * C)
        prompt: |
          The op-amp is ideal. The filter's type and 3 dB cutoff frequency are most nearly:
        figures:
          - alt: The input passes through @{C} nF and @{R1} kΩ in series to the − input of an op-amp, whose + input is grounded. The feedback resistor is @{R2} kΩ.
            circuit: |
              terminal 0,0 v_i [below]
              C 0,0 1,0 @{C} nF
              R 1,0 2,0 @{R1} kΩ
              opamp 2,0.25
              ground 2,0.5
              wire 2,0 2,-0.5
              R 2,-0.5 3,-0.5 @{R2} kΩ
              wire 3,-0.5 3,0.25 3.25,0.25
              terminal 3.25,0.25 v_o [below]
        choice:
          show: '@{it[1] == 1 ? "High" : "Low"}-pass, @{sig(it[2], 2)} Hz'
          right: {value: '[1, f]'}
          wrong:
            - value: '[0, f]'
              why: The capacitor is in the signal's path, so it blocks low frequencies. A low-pass filter would have it in the feedback.
            - value: '[1, f * R1 / R2]'
              why: That uses the feedback resistor, which sets only the gain. The virtual ground hides it from the capacitor.
            - value: '[0, f * R1 / R2]'
              why: That would be right if the capacitor were across the feedback resistor.
        verify: 'H(x) = abs(circuit([["V",1,0,1], ["Z",1,2,R1 + 1e6 / (2i * pi * x * C)], ["R",2,3,R2], ["OPAMP",0,2,3]]).v[3]); (H(1e7) > H(1)) == (answer[1] == 1) and near(H(answer[2]) * sqrt(2), H(1e7), 0.0001)'
        steps:
          - title: Write the gain of the inverting stage
            text: |
              The − input is a virtual ground, so the gain is the feedback impedance over the input impedance.
              $$H(s) = -\frac{R_f}{R_{in} + \frac{1}{sC}}$$
          - title: Test the two extremes
            text: |
              At DC the capacitor is open and the gain is zero. At high frequency it is a short, and the gain levels off at $-R_f/R_{in}$. That is a high-pass filter.
          - title: Find where the gain is 3 dB down
            text: |
              There the capacitor's reactance equals the @{R1} kΩ in series with it.
              $$\frac{1}{2\pi(@{1000 * R1})(@{C} \times 10^{-9})} \approx @{sig(f, 2)}\ \text{Hz}$$
        takeaway: An active filter's cutoff is set by the resistance that its capacitor actually sees.
      - id: recursion-with-memory
        title: Running a recursive filter
        skill: 4
        kind: chain
        variants:
          - {a: 0.5, b: 2, c: 3, m: 8, X: [4, 2, -1]}
          - {a: 0.4, b: 3, c: 2, m: 10, X: [5, -2, 3]}
          - {a: 0.8, b: 4, c: 2, m: 5, X: [2, 3, 1]}
        let:
          u0: b * X[1]
          u1: b * X[2] + c * X[1]
          u2: b * X[3] + c * X[2]
          y0: u0 - a * m
          y1: u1 - a * y0
          y2: u2 - a * y1
        prompt: |
          A filter obeys
          $$\begin{aligned} &y[n] + @{a}y[n-1] \\ &\quad = @{b}x[n] + @{c}x[n-1] \end{aligned}$$
          with $y[-1] = @{m}$. The input is zero for $n < 0$, and its values at $n = 0, 1, 2$ are $@{X}$. What is $y[2]$?
        choice:
          show: '$@{fix(it, 2)}$'
          right: {value: y2}
          wrong:
            - value: u2 + a * (u1 + a * (u0 + a * m))
              why: That adds the feedback term. Its sign changes when it moves to the right side.
            - value: u2 - a * (u1 - a * u0)
              why: That starts the filter from rest and ignores $y[-1]$.
            - value: y1
              why: That is $y[1]$. Counting from zero, $y[2]$ is the third output.
        verify: 'near(answer, (inv([[1, 0, 0], [a, 1, 0], [0, a, 1]]) * ([[b, 0, 0], [c, b, 0], [0, c, b]] * X - [a * m, 0, 0]))[3])'
        steps:
          - title: Isolate the newest output
            text: |
              The feedback term changes sign as it crosses over.
              $$\begin{aligned} y[n] = {}&@{b}x[n] + @{c}x[n-1] \\ &- @{a}y[n-1] \end{aligned}$$
          - title: Start from the stored value
            text: |
              At $n = 0$ the earlier input is zero, but the earlier output is not.
              $$@{b}(@{X[1]}) - (@{a})(@{m}) = @{y0}$$
          - title: Step forward twice
            text: |
              Each result becomes the earlier output for the next line, at $n = 1$ and then $n = 2$.
              $$@{b}(@{X[2]}) + @{c}(@{X[1]}) - (@{a})(@{y0}) = @{y1}$$
              $$@{b}(@{X[3]}) + @{c}(@{X[2]}) - (@{a})(@{y1}) = @{y2}$$
        takeaway: Solve a difference equation for its newest output, and then step forward from the initial condition.
      - id: butterworth-order
        title: The order that a filter needs
        skill: 3
        kind: chain
        variants:
          - {c: 2, s: 5, A: 42}
          - {c: 4, s: 12, A: 60}
          - {c: 3, s: 15, A: 46}
        let:
          r: s / c
          n: log10(10^(A / 10) - 1) / (2 * log10(r))
        prompt: |
          A Butterworth low-pass filter is 3 dB down at @{c} kHz, and must attenuate by at least @{A} dB at @{s} kHz. What is the lowest order that will do?
        choice:
          show: '@{it}'
          right: {value: ceil(n)}
          wrong:
            - value: floor(n)
              why: That rounds down, and gives only @{fix(10 * log10(1 + r^(2 * floor(n))), 1)} dB.
            - value: ceil(2 * n)
              why: That allows only 10 dB per decade for each order. Each gives 20.
            - value: ceil(A / (20 * log(r)))
              why: That takes the natural log of the frequency ratio. Decades are counted with base 10.
        verify: 'g(k) = 10 * log10(1 + (s / c)^(2 * k)); g(answer) >= A and g(answer - 1) < A'
        steps:
          - title: Write the requirement at the stopband edge
            text: |
              That frequency is @{r} times the cutoff, and @{A} dB is a power ratio of $10^{@{A / 10}}$.
              $$1 + @{r}^{2n} \ge 10^{@{A / 10}}$$
          - title: Solve for the order
            text: |
              The 1 is negligible beside so large a number, so take base-10 logs of the rest.
              $$n \ge \frac{@{A / 10}}{2\log_{10}(@{r})} \approx @{fix(n, 2)}$$
          - title: Choose a whole number that meets it
            text: |
              Order @{floor(n)} falls short. Order @{ceil(n)} gives @{fix(10 * log10(1 + r^(2 * ceil(n))), 1)} dB, which is enough.
        takeaway: A filter's order is a whole number, so always round the calculated value up.
      - id: pulse-into-exponential
        title: Output after a pulse has ended
        skill: 4
        kind: chain
        variants:
          - {a: 0.8, K: 5, N: 4, n: 6}
          - {a: 0.6, K: 10, N: 3, n: 4}
          - {a: 0.9, K: 2, N: 5, n: 8}
        let:
          m: n - N + 1
          Y: K * (a^m - a^(n + 1)) / (1 - a)
        prompt: |
          A filter has the impulse response $h[n] = (@{a})^n u[n]$, where $u[n]$ is the unit step. Its input is
          $$x[n] = @{K}(u[n] - u[n - @{N}])$$
          The output $y[@{n}]$ is most nearly:
        choice:
          show: '@{fix(it, 2)}'
          right: {value: Y}
          wrong:
            - value: Y + K * a^(m - 1)
              why: That includes an input at $n = @{N}$, where the delayed step has already canceled the pulse.
            - value: K * (1 - a^N) / (1 - a)
              why: That is the output at the pulse's last sample. It has decayed since then.
            - value: K * a^n
              why: That is the response to the first input sample alone. The other @{N - 1} add their own.
        verify: 'near(answer, iterate(f(y, k) = a * y + (k <= N ? K : 0), 0, n + 1))'
        steps:
          - title: Find which input samples are not zero
            text: |
              The second step switches the input off at $n = @{N}$. That leaves @{N} samples of height @{K}, from $n = 0$ to $n = @{N - 1}$.
          - title: Add what each contributes
            text: |
              By $n = @{n}$, the newest is @{m} samples old and the oldest is @{n}.
              $$y[@{n}] = @{K}\left(@{a}^@{m} + \cdots + @{a}^@{n}\right)$$
          - title: Sum the geometric series
            text: |
              It has @{N} terms with ratio @{a}.
              $$@{K}(@{a})^@{m} \times \frac{1 - @{a}^@{N}}{1 - @{a}} \approx @{fix(Y, 2)}$$
        takeaway: Convolving with a pulse adds up a window of the impulse response.
  - id: z-transforms-and-stability
    title: Z-Transforms and Stability
    cards:
      - title: A delay is a power of z
        text: |
          The z-transform of a sequence is $X(z) = \sum x[n]z^{-n}$, so a delay of one sample multiplies it by $z^{-1}$. The most useful pair comes from a geometric series.
          $$a^nu[n] \leftrightarrow \frac{1}{1 - az^{-1}} = \frac{z}{z - a}$$
          To invert a transform with several poles, split $X(z)/z$ into partial fractions and multiply back by $z$, so that each term has this form.
      - title: From equation to transfer function
        text: |
          Transform each term of a difference equation and solve for $H = Y/X$. For $y[n] = 0.3y[n-1] + 7x[n]$,
          $$H(z) = \frac{7}{1 - 0.3z^{-1}}$$
          The feedback coefficient changes sign on its way into the denominator.

          For a stable filter, the response to a tone of frequency $f$ is $H$ at $z = e^{j2\pi f/f_s}$. DC is $z = 1$, where this filter's gain is $7/0.7 = 10$.
      - title: FIR, IIR, and stability
        text: |
          An **FIR** filter has an impulse response that ends. All its poles are at $z = 0$, so it is always stable. An **IIR** filter has at least one other pole, not canceled by a zero, and its impulse response goes on forever.

          A causal filter is **stable** when every pole lies strictly inside the unit circle. Magnitude matters, and sign does not: a pole at 0.7 is stable and one at −1.1 is not.

          Both roots of $z^2 + pz + q$ are inside exactly when $|q| < 1$ and $|p| < 1 + q$.
    problems:
      - id: settled-step-output
        title: Where a filter's output settles
        skill: 5
        variants:
          - {a: 0.9, b: 0.2, c: 2, d: 4, A: 3}
          - {a: 1.1, b: 0.3, c: 3, d: 2, A: 2}
          - {a: 0.7, b: 0.1, c: 4, d: 3, A: 4}
        let:
          D: 1 - a + b
        prompt: |
          A stable filter obeys
          $$\begin{aligned} y[n] = {}&@{a}y[n-1] - @{b}y[n-2] \\ &+ @{c}x[n] + @{d}x[n-1] \end{aligned}$$
          Its input is a step of height @{A}. What value does the output settle to?
        number:
          answer: round(A * (c + d) / D, 6)
          slips:
            - value: A * (c + d)
              why: That counts only the input terms and ignores the feedback.
            - value: A * (c + d) / (1 + a - b)
              why: That copies the feedback coefficients into the denominator without changing their signs.
        verify: near(answer, iterate(f(y) = [a * y[1] - b * y[2] + c * A + d * A, y[1]], [c * A, 0], 200)[1])
        steps:
          - title: Form the transfer function
            text: |
              Move the output terms to the left, and replace each delay with $z^{-1}$.
              $$H(z) = \frac{@{c} + @{d}z^{-1}}{1 - @{a}z^{-1} + @{b}z^{-2}}$$
          - title: Find the gain for a constant
            text: |
              Delaying a constant changes nothing, which is the same as setting $z = 1$.
              $$\frac{@{c} + @{d}}{1 - @{a} + @{b}} = @{round((c + d) / D, 6)}$$
          - title: Scale by the height of the step
            text: |
              Once the transient has died away, the output is $@{A} \times @{round((c + d) / D, 6)} = @{round(A * (c + d) / D, 6)}$.
        takeaway: The DC gain of a stable digital filter is its transfer function at z = 1.
      - id: transform-late-geometric
        title: Transform of a sequence that starts late
        skill: 5
        variants:
          - {K: 12, a: 0.5, m: 2}
          - {K: 50, a: 0.4, m: 2}
          - {K: 40, a: 0.5, m: 3}
        let:
          F: K * a^m
        prompt: |
          With $u[n]$ as the unit step, what is the z-transform of this sequence?
          $$x[n] = @{K}(@{a})^n\,u[n - @{m}]$$
        choice:
          show: '$\dfrac{@{it[1]}z^{@{it[2]}}}{1 @{signed(-it[3])}z^{-1}}$'
          right: {value: '[F, -m, a]'}
          wrong:
            - value: '[K, -m, a]'
              why: That delays the power along with the step. By $n = @{m}$ this sequence has already shrunk to @{F}.
            - value: '[F, m, a]'
              why: A positive power of $z$ is an advance. This sequence starts late.
            - value: '[K, -m, -a]'
              why: That describes a sequence that starts at @{K} and alternates in sign, with its pole at $-@{a}$.
        verify: near(answer[1] * 2^answer[2] / (1 - answer[3] / 2), sumOf(f(n) = K * a^n / 2^n, m, 80))
        steps:
          - title: Find the first sample that is not zero
            text: |
              The step turns on at $n = @{m}$, where the sequence is
              $$@{K}(@{a})^@{m} = @{F}$$
          - title: Write out the sum
            text: |
              Each sample is weighted by $z^{-n}$.
              $$X(z) = @{F}z^{-@{m}} + @{F * a}z^{-@{m + 1}} + \cdots$$
          - title: Close the geometric series
            text: |
              Each term is $@{a}z^{-1}$ times the one before, so for $|z| > @{a}$,
              $$X(z) = \frac{@{F}z^{-@{m}}}{1 - @{a}z^{-1}}$$
        takeaway: The transform of a geometric sequence is its first term over one minus its ratio.
      - id: classify-a-filter
        title: Classifying a recursive equation
        skill: 6
        kind: chain
        variants:
          - {a: 0.5, c: -0.25, key: fs}
          - {a: -1.2, c: 0.25, key: iu}
          - {a: 0.8, c: -4, key: is}
        let:
          h2: round(a^2 + c, 6)
        prompt: |
          A causal filter starts from rest and obeys
          $$\begin{aligned} y[n] = {}&@{a}y[n-1] + x[n] \\ &@{signed(c)}x[n-2] \end{aligned}$$
          Judged by its impulse response, the filter is:
        choice:
          pick: key
          options:
            - id: fs
              text: FIR and stable
              why: No zero cancels the pole, so the feedback keeps the impulse response going forever.
            - id: fu
              text: FIR and unstable
              why: An impulse response that ends has a finite sum, so an FIR filter cannot be unstable.
            - id: is
              text: IIR and stable
              why: '@{key == "fs" ? "Feedback usually means IIR, but here a zero cancels the pole and the response ends." : "A negative pole is not enough. Its magnitude must be less than 1."}'
            - id: iu
              text: IIR and unstable
              why: Stability depends on the poles alone, and none lies on or outside the unit circle.
        verify: 'h = abs(iterate(f(y, k) = a * y + (k == 1 ? 1 : k == 3 ? c : 0), 0, 30)); answer == (h == 0 ? "fs" : h < 1 ? "is" : "iu")'
        steps:
          - title: Feed in a unit impulse
            text: |
              The impulse passes straight through, so $h[0] = 1$. The feedback alone then gives $h[1] = @{a}$.
          - title: Include the delayed input
            text: |
              At $n = 2$ the impulse acts for the last time.
              $$h[2] = (@{a})^2 @{signed(c)} = @{h2}$$
          - title: See what the feedback does from there
            text: |
              Each later sample is $@{a}$ times the one before. @{key == "fs" ? "They are all zero, so the response is finite, and therefore stable." : key == "iu" ? "They never end and they grow in size, so the filter is IIR and unstable." : "They never end, but they shrink geometrically, so the filter is IIR and stable."}
        takeaway: Length of the impulse response decides FIR or IIR, and whether it dies away decides stability.
      - id: largest-pole
        title: Stability of a second-order filter
        skill: 6
        kind: chain
        variants:
          - {p: 1.2, q: 1.17}
          - {p: 1.4, q: 0.74}
          - {p: 1.6, q: 1.45}
        let:
          w: round(sqrt(q - p^2 / 4), 6)
        prompt: |
          A causal filter obeys
          $$\begin{aligned} y[n] = {}&x[n] + @{p}y[n-1] \\ &- @{q}y[n-2] \end{aligned}$$
          What is the largest magnitude of its poles, most nearly, and is it stable?
        choice:
          show: '@{fix(it, 2)}, so it is @{it < 1 ? "stable" : "unstable"}'
          right: {value: sqrt(q)}
          wrong:
            - value: p / 2
              why: That is only the real part of the poles. Their imaginary part adds to the magnitude.
            - value: p / 2 + sqrt(p^2 / 4 + q)
              why: That keeps the signs of the feedback terms as they move into the denominator. Both must change.
            - value: w
              why: That is only the imaginary part of the poles, not their distance from the origin.
        verify: near(answer, max(abs(polynomialRoot(q, -p, 1))))
        steps:
          - title: Find the denominator of the transfer function
            text: |
              Bring the output terms to the left, transform, and multiply by $z^2$.
              $$z^2 - @{p}z + @{q} = 0$$
          - title: Solve for the poles
            text: |
              The discriminant is $@{p}^2 - 4(@{q}) = @{round(p^2 - 4 * q, 6)}$, so they are a complex pair.
              $$z = @{p / 2} \pm j@{w}$$
          - title: Compare them with the unit circle
            text: |
              Both are the same distance from the origin.
              $$\sqrt{@{p / 2}^2 + @{w}^2} \approx @{fix(sqrt(q), 2)}$$
              They lie @{q < 1 ? "inside the circle, so the filter is stable" : "outside the circle, so the filter is unstable"}.
        takeaway: A digital filter's stability depends on the magnitudes of its poles, not their real parts.
      - id: inverse-two-poles
        title: Impulse response from two poles
        skill: 5
        kind: chain
        variants:
          - {K: 9, c: 0.2, a: 0.6, b: -0.2}
          - {K: 7, c: 0.1, a: 0.5, b: -0.4}
          - {K: 4, c: 0.4, a: 0.8, b: 0.2}
        let:
          A: round((K * a + c) / (a - b), 6)
          B: round((K * b + c) / (b - a), 6)
        prompt: |
          A causal filter has the transfer function
          $$H(z) = \frac{@{K}z^2 + @{c}z}{@{poly([1, round(-a - b, 6), round(a * b, 6)], "z")}}$$
          What is its impulse response for $n \ge 0$?
        choice:
          show: '$@{it[1]}(@{it[2]})^n @{signed(it[3])}(@{it[4]})^n$'
          right: {value: '[A, a, B, b]'}
          wrong:
            - value: '[A, -a, B, -b]'
              why: That reverses the signs of the poles. The factor $z - @{a}$ gives powers of $+@{a}$.
            - value: '[B, a, A, b]'
              why: That attaches each coefficient to the other pole.
            - value: '[A, a, -B, b]'
              why: That divides by the same difference of poles for both terms. The second difference has the opposite sign.
        verify: near(sumOf(f(n) = (answer[1] * answer[2]^n + answer[3] * answer[4]^n) / 2^n, 0, 80), (4 * K + 2 * c) / (4 - 2 * (a + b) + a * b))
        steps:
          - title: Set one z aside and factor the rest
            text: |
              Each term will need a $z$ on top to match the standard pair.
              $$\frac{H(z)}{z} = \frac{@{K}z + @{c}}{@{factor(a, "z")}@{factor(b, "z")}}$$
          - title: Find the coefficient at each pole
            text: |
              Cover one factor and evaluate the rest, at $z = @{a}$ and then at $z = @{b}$.
              $$\frac{@{K}(@{a}) + @{c}}{@{a} @{signed(-b)}} = @{A}$$
              $$\frac{@{K}(@{b}) + @{c}}{@{b} - @{a}} = @{B}$$
          - title: Restore the z and invert
            text: |
              Each $z/(z - p)$ is the sequence $p^n$.
              $$h[n] = @{A}(@{a})^n @{signed(B)}(@{b})^n$$
              At $n = 0$ this gives @{K}, which matches $H(z)$ for very large $z$.
        takeaway: Expand H(z)/z in partial fractions, and each pole becomes a geometric sequence.
      - id: stable-gain-range
        title: Coefficients that keep a filter stable
        skill: 6
        kind: chain
        variants:
          - {p: 0.6}
          - {p: 0.3}
          - {p: 0.8}
        prompt: |
          A causal filter obeys
          $$\begin{aligned} y[n] = {}&x[n] + @{p}y[n-1] \\ &+ Ky[n-2] \end{aligned}$$
          What is the full range of real $K$ for which it is stable?
        choice:
          show: '$@{it[1]} < K < @{it[2]}$'
          right: {value: '[-1, 1 - p]'}
          wrong:
            - value: '[-1, 1]'
              why: That only keeps the product of the poles below 1 in size. One real pole can still leave the circle.
            - value: '[p - 1, 1]'
              why: That leaves $K$ with a plus sign in the denominator. It changes sign when it moves to the left side.
            - value: '[p - 1, 1 - p]'
              why: Those values are stable, but so are more negative ones. Complex poles stay inside until $K$ reaches −1.
        verify: 'r(k) = max(abs(polynomialRoot(-k, -p, 1))); near(r(answer[1]), 1) and near(r(answer[2]), 1) and r(mean(answer)) < 1'
        steps:
          - title: Write the equation for the poles
            text: |
              Both feedback terms change sign as they move to the left.
              $$z^2 - @{p}z - K = 0$$
          - title: Find where a real pole reaches the circle
            text: |
              At $K = 0$ the poles are 0 and @{p}, and they move apart as $K$ grows. The larger reaches $z = 1$ when
              $$K = 1 - @{p} = @{1 - p}$$
              The other would not reach $z = -1$ until $K = @{1 + p}$.
          - title: Find where complex poles reach it
            text: |
              As $K$ falls, the poles become a conjugate pair. Their product is $-K$, so each has magnitude $\sqrt{-K}$, which reaches 1 at $K = -1$.
          - title: Keep the range between the crossings
            text: |
              Both poles are inside the unit circle only for
              $$-1 < K < @{1 - p}$$
        takeaway: A second-order filter goes unstable through z = 1, through z = −1, or as a complex pair.
