skills:
  - Find a signal's spectrum from Fourier series and transform pairs
  - Find the modulation index, power and efficiency of an AM signal
  - Find the deviation and bandwidth of an angle-modulated signal
  - Choose the word length and bit rate for pulse-code modulation
  - Size and decode links shared by frequency, time or code division
  - Find check bits, symbol rate and capacity for a digital channel
lessons:
  - id: spectra-and-am
    title: Spectra and Amplitude Modulation
    cards:
      - title: Periodic signals have lines
        text: |
          A signal of period $T$ is a DC value plus harmonics of $1/T$. A pulse train of height $A$ and duty ratio $d$ has the DC value $Ad$, and its $n$th harmonic has the peak amplitude
          $$A_n = \frac{2A}{n\pi}\,|\sin(n\pi d)|$$
          A square wave has $d = 0.5$, so its even harmonics vanish. One that switches between 0 and 1 V has a 0.637 V fundamental.

          Powers at different frequencies add. In a resistor $R$, the DC value gives $V^2/R$, and each harmonic gives $A_n^2/(2R)$.
      - title: Single pulses have continuous spectra
        text: |
          A rectangular pulse of height $A$ and width $\tau$, centered on $t = 0$, has the transform
          $$X(f) = A\tau\,\frac{\sin(\pi f\tau)}{\pi f\tau}$$
          Its first null is at $1/\tau$, so a 1 ms pulse has one at 1 kHz. Compressing a signal in time stretches its spectrum, and delaying it changes only the phase.

          Multiplying signals convolves their spectra. In particular, multiplying by $\cos(2\pi f_ct)$ moves a **half-height** copy of the spectrum to each of $\pm f_c$.
      - title: Amplitude modulation
        text: |
          For one tone at the modulation index $a$, an AM signal is
          $$A_c[1 + a\cos\omega_mt]\cos\omega_ct$$
          Its envelope swings between $A_c(1 + a)$ and $A_c(1 - a)$. Its spectrum is the carrier plus two side frequencies, $f_c \pm f_m$, each of amplitude $aA_c/2$.

          For any zero-mean message $m$ scaled to a peak of 1, the sidebands hold $a^2\langle m^2\rangle$ times the carrier's power. Their share of the total is the **efficiency**:
          $$\eta = \frac{a^2\langle m^2\rangle}{1 + a^2\langle m^2\rangle}$$
          A tone has the mean square $\langle m^2\rangle = 0.5$, so even $a = 1$ gives only 33%.
    problems:
      - id: operations-on-spectrum
        title: Four operations on one signal
        skill: 1
        variants:
          - {W: 4, k: 3, fc: 30}
          - {W: 5, k: 4, fc: 50}
        prompt: |
          The spectrum of $x(t)$ extends from 0 to @{W} kHz. Match each signal to the highest frequency that it contains. The carrier frequency is @{fc} kHz, and $t_0$ is a fixed delay.
        match:
          - left: $x(t - t_0)$
            right: '@{W} kHz'
            why: A delay shifts the phase of each component and creates no new ones.
          - left: $x(@{k}t)$
            right: '@{k * W} kHz'
            why: Running the signal @{k} times as fast multiplies every frequency by @{k}.
          - left: $x^2(t)$
            right: '@{2 * W} kHz'
            why: The top component multiplied by itself gives twice its frequency.
          - left: $x(t)\cos\omega_ct$
            right: '@{fc + W} kHz'
            why: The upper sideband reaches @{W} kHz above the carrier.
        steps:
          - title: Follow the highest component through the changes of time
            text: |
              Think of a @{W} kHz cosine. Replacing $t$ by $t - t_0$ only adds a phase, while replacing it by $@{k}t$ gives $@{k} \times @{W} = @{k * W}$ kHz.
          - title: Follow it through the products
            text: |
              Multiplying two cosines produces their sum and difference frequencies. Squaring reaches $@{W} + @{W} = @{2 * W}$ kHz, and the carrier gives $@{fc} + @{W} = @{fc + W}$ kHz.
        takeaway: When signals are multiplied, their highest frequencies add.
      - id: efficiency-from-envelope
        title: AM efficiency from an oscilloscope trace
        skill: 2
        kind: chain
        variants:
          - {hi: 8, lo: 2}
          - {hi: 10, lo: 2}
          - {hi: 10, lo: 4}
        let:
          a: (hi - lo) / (hi + lo)
        prompt: |
          The trace shows a carrier that is amplitude modulated by one sinusoidal tone. Its envelope varies between @{lo} V and @{hi} V. What percentage of the total power is in the sidebands?
        figures:
          - alt: A carrier's amplitude swings sinusoidally between @{lo} V and @{hi} V.
            plot: |
              x 0..2 "t" bare
              y -12..12 "v (V)" step=4
              fn (@{(hi + lo) / 2} + @{(hi - lo) / 2}*cos(2*pi*x))*cos(20*pi*x) thin
              fn @{(hi + lo) / 2} + @{(hi - lo) / 2}*cos(2*pi*x) dashed orange
        number:
          answer: 100 * a^2 / (2 + a^2)
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * a^2 / 2
              why: That compares the sidebands with the carrier alone instead of with the total power.
            - value: 100 * a^2 / (1 + a^2)
              why: That takes the message's mean square as 1. For a sinusoid it is one half.
        verify: env(t) = lo + (hi - lo) * cos(pi * t)^2; near(1 - answer / 100, integrate(env, 0, 1)^2 / integrate(p(t) = env(t)^2, 0, 1))
        steps:
          - title: Find the modulation index from the envelope
            text: |
              The index is the envelope's swing divided by its middle value.
              $$a = \frac{@{hi} - @{lo}}{@{hi} + @{lo}} \approx @{fix(a, 4)}$$
          - title: Compare the sidebands with the carrier
            text: |
              Each of the two has $a/2$ of the carrier's amplitude, and so $a^2/4$ of its power.
              $$\frac{P_{sb}}{P_c} = \frac{@{fix(a, 4)}^2}{2} \approx @{fix(a^2 / 2, 4)}$$
          - title: Compare them with the total
            text: |
              The total is the carrier plus the sidebands.
              $$\eta = \frac{@{fix(a^2 / 2, 4)}}{@{fix(1 + a^2 / 2, 4)}} \approx @{pct(a^2 / (2 + a^2), 1)}$$
        takeaway: The envelope's extremes give the modulation index, and the index gives the efficiency.
      - id: pulse-train-harmonic
        title: One harmonic of a pulse train
        skill: 1
        variants:
          - {A: 5, tau: 25, T: 100, f: 30}
          - {A: 12, tau: 10, T: 50, f: 40}
          - {A: 8, tau: 4, T: 40, f: 75}
        let:
          n: f * T / 1000
          d: tau / T
          An: 2 * A / (n * pi) * sin(n * pi * d)
        prompt: |
          A periodic signal is @{A} V for @{tau} μs of every @{T} μs, and zero for the rest. It passes through an ideal unity-gain filter that keeps only the component at @{f} kHz. The peak amplitude of the output is most nearly:
        choice:
          show: '@{fix(it, 2)} V'
          right: {value: An}
          wrong:
            - value: An / 2
              why: That is the two-sided coefficient. The real sinusoid combines the terms at positive and negative frequency.
            - value: 2 * A / pi * sin(pi * d)
              why: That is the fundamental, at @{1000 / T} kHz. The filter keeps harmonic @{n}.
            - value: 2 * An
              why: That is for a wave that swings between −@{A} V and +@{A} V, which has twice this one's step.
        verify: near(answer, 2 / T * integrate(g(t) = A * cos(2 * pi * f / 1000 * t), -tau / 2, tau / 2))
        steps:
          - title: Find which harmonic the filter keeps
            text: |
              A period of @{T} μs puts the fundamental at @{1000 / T} kHz.
              $$n = \frac{@{f}}{@{1000 / T}} = @{n}$$
          - title: Write the Fourier coefficient of a pulse
            text: |
              Center the pulse on $t = 0$, so that only cosines appear. Integrating across it, with the duty ratio $d = @{tau}/@{T} = @{d}$, gives
              $$A_n = \frac{2A}{n\pi}\sin(n\pi d)$$
          - title: Evaluate it for this harmonic
            text: |
              The angle $n\pi d$ is @{180 * n * d}°.
              $$\frac{2(@{A})}{@{n}\pi}\sin @{180 * n * d}^\circ \approx @{fix(An, 2)}\ \text{V}$$
        takeaway: A pulse train's period places its spectral lines, and its duty ratio sets their heights.
      - id: burst-spectrum-level
        title: Spectrum of a tone burst
        skill: 1
        kind: chain
        variants:
          - {A: 10, tau: 20, fc: 5, off: 25}
          - {A: 6, tau: 50, fc: 2, off: 15}
          - {A: 8, tau: 10, fc: 10, off: 150}
        let:
          x: off * tau / 1000
          sc: abs(sin(pi * x) / (pi * x))
        prompt: |
          A single burst is made by switching on a @{fc} MHz cosine of @{A} V peak for @{tau} μs. The magnitude of its two-sided Fourier transform $X(f)$, at a frequency @{off} kHz above the carrier, is most nearly:
        choice:
          show: '@{fix(it, 1)} μV/Hz'
          right: {value: A * tau / 2 * sc}
          wrong:
            - value: A * tau * sc
              why: That moves the pulse's whole spectrum to the carrier. Half of it goes to the negative frequency.
            - value: A * tau / 2
              why: That is the peak of the spectrum, at the carrier frequency itself.
            - value: A * tau / 2 * sc^2
              why: That squares the sinc factor, which gives the shape of the energy spectrum instead of the transform.
        verify: near(answer, abs(sumOf(h(k) = A * cos(2 * pi * fc * (k - 0.5) * tau / 2000) * cos(2 * pi * (fc + off / 1000) * (k - 0.5) * tau / 2000), 1, 1000)) * tau / 1000, 0.01)
        steps:
          - title: Treat the burst as a pulse times a carrier
            text: |
              The pulse alone has a sinc spectrum whose peak is its area, $(@{A})(@{tau}) = @{A * tau}$ μV/Hz.
          - title: Shift the spectrum to the carrier
            text: |
              The cosine splits it into two copies of half the height, @{A * tau / 2} μV/Hz, at ±@{fc} MHz. The negative-frequency copy is too far away to matter here.
          - title: Evaluate the sinc at the offset
            text: |
              The offset times the width is $(@{off}\ \text{kHz})(@{tau / 1000}\ \text{ms}) = @{x}$. In μV/Hz,
              $$@{A * tau / 2} \times \frac{|\sin(@{x}\pi)|}{@{x}\pi} \approx @{fix(A * tau / 2 * sc, 1)}$$
        takeaway: Gating a carrier puts a half-height copy of the gate's spectrum around the carrier frequency.
      - id: filtered-square-power
        title: Power of a filtered square wave
        skill: 1
        kind: chain
        variants:
          - {A: 10, f0: 2, lo: 1, hi: 9, R: 50}
          - {A: 12, f0: 5, lo: 2, hi: 22, R: 75}
          - {A: 5, f0: 10, lo: 4, hi: 45, R: 10}
        let:
          a1: 2 * A / pi
          a3: a1 / 3
          P: 1000 * (a1^2 + a3^2) / (2 * R)
        prompt: |
          A @{f0} kHz square wave with a 50% duty ratio switches between 0 V and @{A} V. It passes through an ideal band-pass filter with unity gain from @{lo} kHz to @{hi} kHz. The average power that the output delivers to a @{R} Ω load is most nearly:
        choice:
          show: '@{commas(it)} mW'
          right: {value: P}
          wrong:
            - value: P + 1000 * A^2 / (4 * R)
              why: That includes the @{A / 2} V DC component, which the band-pass filter blocks.
            - value: 1000 * a1^2 / (2 * R)
              why: That keeps only the fundamental. The third harmonic, at @{3 * f0} kHz, is in the passband too.
            - value: 1000 * (a1 + a3)^2 / (2 * R)
              why: That adds the amplitudes before squaring. At different frequencies it is the powers that add.
        verify: 'amp(n) = 2 * integrate(g(t) = A * cos(2 * pi * n * t), -0.25, 0.25); near(answer / 1000, sumOf(h(n) = (n * f0 > lo and n * f0 < hi) ? amp(n)^2 / 2 / R : 0, 1, 9))'
        steps:
          - title: List the components that get through
            text: |
              A 50% square wave holds DC and odd harmonics: 0, @{f0}, @{3 * f0}, @{5 * f0} kHz and so on. Only @{f0} kHz and @{3 * f0} kHz lie in the passband.
          - title: Find their peak amplitudes
            text: |
              For a step of height $A$, each odd harmonic is $2A/(n\pi)$.
              $$A_1 = \frac{2(@{A})}{\pi} \approx @{fix(a1, 3)}\ \text{V}$$
              $$A_3 = \frac{2(@{A})}{3\pi} \approx @{fix(a3, 3)}\ \text{V}$$
          - title: Add their powers
            text: |
              The product of two different harmonics averages to zero, so each acts alone.
              $$P = \frac{@{fix(a1, 3)}^2 + @{fix(a3, 3)}^2}{2(@{R})} \approx @{fix(P / 1000, 3)}\ \text{W}$$
        takeaway: The power out of an ideal filter is the sum of the powers of the lines in its passband.
      - id: two-tone-am-line
        title: Power in one side frequency
        skill: 2
        kind: chain
        variants:
          - {P: 5, a: 0.6, b: 0.4, f1: 2, f2: 5, fc: 900}
          - {P: 10, a: 0.3, b: 0.6, f1: 1, f2: 4, fc: 1200}
          - {P: 2, a: 0.5, b: 0.4, f1: 3, f2: 4, fc: 750}
        let:
          k: 1 + a^2 / 2 + b^2 / 2
          Pc: 1000 * P / k
        prompt: |
          An AM transmitter on @{commas(fc)} kHz is modulated by two tones at once: @{f1} kHz with a modulation index of @{a}, and @{f2} kHz with an index of @{b}. Its **total** average output is @{P} kW. The power at @{commas(fc + f2)} kHz is most nearly:
        choice:
          show: '@{commas(it)} W'
          right: {value: Pc * b^2 / 4}
          wrong:
            - value: 1000 * P * b^2 / 4
              why: That takes @{P} kW as the carrier's power, but it includes all four side frequencies.
            - value: Pc * b^2 / 2
              why: That is the power in both of this tone's side frequencies. Half of it is at @{commas(fc - f2)} kHz.
            - value: 1000 * P / (1 + (a + b)^2 / 2) * b^2 / 4
              why: That adds the two indices before squaring. The tones are at different frequencies, so their squares add.
        verify: amp = 2 * sqrt(2 * answer) / b; near(integrate(p(t) = (amp * (1 + a * cos(2 * pi * f1 * t) + b * cos(2 * pi * f2 * t)))^2 / 2, 0, 1), 1000 * P)
        steps:
          - title: Write the total power in terms of the carrier's
            text: |
              Each tone adds a pair of side frequencies, which together hold half the square of its index.
              $$\frac{P}{P_c} = 1 + \frac{@{a}^2}{2} + \frac{@{b}^2}{2} = @{k}$$
          - title: Recover the carrier power
            text: |
              The carrier is what remains constant as modulation is added.
              $$P_c = \frac{@{commas(1000 * P)}}{@{k}} \approx @{commas(Pc)}\ \text{W}$$
          - title: Pick out the one line
            text: |
              It is the upper side frequency of the @{f2} kHz tone. Its amplitude is half that tone's index, or @{b / 2}, times the carrier's.
              $$(@{b / 2})^2(@{commas(Pc)}) \approx @{commas(Pc * b^2 / 4)}\ \text{W}$$
        takeaway: Work from total power back to the carrier before finding the power of any sideband.
      - id: sideband-power-peak-limit
        title: Sideband power under a peak limit
        skill: 2
        kind: chain
        variants:
          - {Vp: 360, a: 0.8, pk: 2, rms: 0.8}
          - {Vp: 570, a: 0.9, pk: 5, rms: 1.5}
          - {Vp: 700, a: 0.75, pk: 4, rms: 1.6}
        let:
          Ac: Vp / (1 + a)
          Pc: Ac^2 / 100
          ms: (rms / pk)^2
        prompt: |
          A zero-mean message has peaks of ±@{pk} V and an rms value of @{rms} V. It amplitude modulates a carrier with a modulation index of @{a}. The envelope of the resulting signal reaches a maximum of @{Vp} V across a 50 Ω load. The average power in the two sidebands together is most nearly:
        choice:
          show: '@{fix(it, 0)} W'
          right: {value: Pc * a^2 * ms}
          wrong:
            - value: Pc * a^2 / 2
              why: That treats the message as a sinusoid. Its rms value is only @{rms / pk} of its peak.
            - value: 2 * Pc * a^2 * ms
              why: That uses the carrier's peak voltage as if it were rms, which doubles every power.
            - value: Pc * a^2 * ms / 2
              why: That is one sideband. The mean square of the message already takes the place of a tone's factor of one half.
        verify: dev = sqrt(2 * 50 * answer) * pk / rms; near(dev / a + dev, Vp)
        steps:
          - title: Find the carrier from the top of the envelope
            text: |
              The envelope peaks at $A_c(1 + a)$.
              $$A_c = \frac{@{Vp}}{@{1 + a}} = @{Ac}\ \text{V}$$
              $$P_c = \frac{@{Ac}^2}{2(50)} = @{Pc}\ \text{W}$$
          - title: Normalize the message
            text: |
              The index is defined by the message's peak, but power depends on its mean square.
              $$\langle m^2\rangle = \left(\frac{@{rms}}{@{pk}}\right)^2 = @{ms}$$
          - title: Scale the carrier power
            text: |
              The sidebands together hold $a^2\langle m^2\rangle P_c$.
              $$(@{a})^2(@{ms})(@{Pc}) \approx @{fix(Pc * a^2 * ms, 0)}\ \text{W}$$
        takeaway: A message with high peaks and a low rms value puts little power into AM sidebands.
  - id: fm-and-pcm
    title: Frequency Modulation and PCM
    cards:
      - title: Deviation and bandwidth
        text: |
          The instantaneous frequency of $\cos\theta(t)$ is $d\theta/dt$ divided by $2\pi$. For one tone,
          $$x = A\cos(\omega_ct + \beta\sin\omega_mt)$$
          has the peak deviation $\Delta f = \beta f_m$. **Carson's rule** estimates the bandwidth from the peak deviation and the highest message frequency:
          $$B \approx 2(\Delta f + f_m)$$
          Broadcast FM, with 75 kHz of deviation and 15 kHz audio, needs about 180 kHz. With several tones, the peak deviation is the largest value of their summed frequency shifts.
      - title: What changes the deviation
        text: |
          In **FM**, the message amplitude sets $\Delta f$, whatever the tone's frequency. In **PM**, it sets the phase swing $\beta$, so $\Delta f$ grows with the tone's frequency as well.

          A **frequency multiplier** multiplies both the carrier and the deviation. A **mixer** shifts the carrier and leaves the deviation alone. Neither changes the message frequency. Tripling a 10 MHz carrier that has 2 kHz of deviation gives 30 MHz with 6 kHz.
      - title: Pulse-code modulation
        text: |
          A message of bandwidth $W$ is sampled at $f_s \ge 2W$, and each sample becomes $n$ bits. The bit rate is $nf_s$. Binary baseband pulses need a bandwidth of at least half the bit rate.

          The $2^n$ levels divide the peak-to-peak range into equal steps, and rounding errs by at most **half a step**. For a full-scale sinusoid, the signal-to-quantization-noise ratio in decibels is
          $$6.02n + 1.76$$
          So 8 bits give 49.9 dB. The noise stays fixed when the signal shrinks, so a signal 10 dB below full scale gets 39.9 dB. Always round $n$ up.
    problems:
      - id: pcm-bit-rate
        title: Bit rate of a PCM encoder
        skill: 4
        variants:
          - {W: 15, over: 20, L: 600}
          - {W: 4, over: 25, L: 300}
          - {W: 20, over: 10, L: 2500}
        let:
          fs: 2 * W * (1 + over / 100)
          n: ceil(log2(L))
        prompt: |
          A signal limited to @{W} kHz is sampled @{over}% faster than its Nyquist rate. Each sample is encoded as a fixed-length binary word that must distinguish at least @{commas(L)} levels. What is the lowest bit rate?
        number:
          answer: n * fs
          unit: kbit/s
          slips:
            - value: (n - 1) * fs
              why: That rounds the word length down to @{n - 1} bits, which gives only @{commas(2^(n - 1))} levels.
            - value: n * fs / 2
              why: That takes the Nyquist rate as @{W} kHz. It is twice the highest frequency.
        verify: bits = answer / (W * (200 + 2 * over) / 100); near(bits, round(bits)) and 2^bits >= L and 2^(bits - 1) < L
        steps:
          - title: Find the sampling rate
            text: |
              The Nyquist rate is twice the bandwidth, or @{2 * W} kHz.
              $$f_s = (@{1 + over / 100})(@{2 * W}) = @{fs}\ \text{kHz}$$
          - title: Find the shortest word that is long enough
            text: |
              Since $2^{@{n - 1}} = @{2^(n - 1)}$ is too few levels and $2^{@{n}} = @{2^n}$ is enough, each word has @{n} bits.
          - title: Multiply bits per sample by samples per second
            text: |
              One word is sent for every sample.
              $$(@{n})(@{fs}) = @{n * fs}\ \text{kbit/s}$$
        takeaway: PCM bit rate is the sampling rate times a word length that has been rounded up.
      - id: phase-modulator-new-tone
        title: Bandwidth of a phase modulator after a change
        skill: 3
        variants:
          - {f1: 2, B1: 20, k: 2, f2: 6}
          - {f1: 1, B1: 12, k: 3, f2: 4}
          - {f1: 3, B1: 24, k: 1.5, f2: 6}
        let:
          d1: B1 / 2 - f1
          b1: d1 / f1
        prompt: |
          A **phase** modulator driven by a @{f1} kHz tone has a Carson's-rule bandwidth of @{B1} kHz. The tone's amplitude is then multiplied by @{k}, and its frequency is raised to @{f2} kHz. The new Carson's-rule bandwidth is most nearly:
        choice:
          show: '@{fix(it, 0)} kHz'
          right: {value: 2 * (k * b1 + 1) * f2}
          wrong:
            - value: 2 * (k * d1 + f2)
              why: That is how a frequency modulator behaves. In PM, the frequency deviation also grows with the tone's frequency.
            - value: 2 * k * b1 * f2
              why: That is only the peak-to-peak frequency swing. Carson's rule adds twice the tone's frequency.
            - value: B1 * k * f2 / f1
              why: That scales the whole bandwidth by the amplitude, but only the deviation term depends on it.
        verify: amp = root(g(x) = 2 * (slope(p(t) = x * sin(f1 * t), 0) + f1) - B1, 0, 50); near(answer / 2 - f2, slope(q(t) = k * amp * sin(f2 * t), 0), 1e-4)
        steps:
          - title: Recover the original phase deviation
            text: |
              With $\Delta f = \beta f_m$, Carson's rule reads $B = 2(\beta + 1)f_m$.
              $$\beta = \frac{@{B1}}{2(@{f1})} - 1 = @{b1}$$
          - title: Apply the change of amplitude
            text: |
              A phase modulator's $\beta$ follows the amplitude and ignores the frequency, so it becomes $(@{k})(@{b1}) = @{k * b1}$ rad.
          - title: Use Carson's rule at the new frequency
            text: |
              The larger phase swing is now traced more often each second.
              $$B = 2(@{k * b1} + 1)(@{f2}) = @{2 * (k * b1 + 1) * f2}\ \text{kHz}$$
        takeaway: Message amplitude fixes the frequency deviation in FM, but the modulation index in PM.
      - id: pcm-bandwidth-for-snr
        title: Channel bandwidth for a quiet signal
        skill: 4
        kind: chain
        variants:
          - {fs: 8, snr: 40, back: 24}
          - {fs: 32, snr: 55, back: 26}
          - {fs: 20, snr: 45, back: 12}
        let:
          raw: (snr + back - 1.76) / 6.02
          n: ceil(raw)
        prompt: |
          A uniform PCM encoder takes @{commas(fs * 1000)} samples per second. A sinusoid @{back} dB below full scale must still have a signal-to-quantization-noise ratio of at least @{snr} dB. At full scale, $n$ bits give $6.02n + 1.76$ dB. With two-level baseband pulses, the theoretical minimum (Nyquist) channel bandwidth is most nearly:
        choice:
          show: '@{it} kHz'
          right: {value: n * fs / 2}
          wrong:
            - value: ceil((snr - 1.76) / 6.02) * fs / 2
              why: That meets the ratio only at full scale. The noise stays the same when the signal drops by @{back} dB.
            - value: n * fs
              why: That allows one hertz for each bit per second. An ideal channel carries two pulses per second in each hertz.
            - value: (n - 1) * fs / 2
              why: That rounds the word length down to @{n - 1} bits, which falls short of @{snr} dB.
        verify: ratio(bits) = 10 * log10(10^(-back / 10) / 2 / ((2 / 2^bits)^2 / 12)); w = 2 * answer / fs; ratio(w) >= snr and ratio(w - 1) < snr
        steps:
          - title: Refer the requirement to full scale
            text: |
              Quantization noise does not shrink with the signal, so full scale must achieve $@{snr} + @{back} = @{snr + back}$ dB.
          - title: Find the word length
            text: |
              Each bit is worth 6.02 dB.
              $$\frac{@{snr + back} - 1.76}{6.02} \approx @{fix(raw, 2)}$$
              A fraction of a bit is not possible, so use @{n}.
          - title: Convert the bit rate to bandwidth
            text: |
              The encoder sends $(@{n})(@{fs}) = @{n * fs}$ kbit/s, and each hertz can carry two pulses per second.
              $$B = \frac{@{n * fs}}{2} = @{n * fs / 2}\ \text{kHz}$$
        takeaway: Every 6 dB of signal range or of quality costs one more bit in each sample.
      - id: multiplier-and-mixer
        title: Bandwidth after multipliers and a mixer
        skill: 3
        kind: chain
        variants:
          - {fc: 200, d: 25, fm: 10, n1: 48, lo: 7.6, n2: 50}
          - {fc: 250, d: 30, fm: 15, n1: 64, lo: 13, n2: 32}
          - {fc: 100, d: 20, fm: 5, n1: 72, lo: 4.7, n2: 36}
        let:
          f1: fc * n1 / 1000
          f2: f1 - lo
          D: d * n1 * n2 / 1000
        prompt: |
          A narrowband FM signal has a @{fc} kHz carrier, a peak deviation of @{d} Hz and a highest message frequency of @{fm} kHz. It passes through a ×@{n1} frequency multiplier, then a mixer that keeps the difference from a @{lo} MHz oscillator, then a ×@{n2} multiplier. By Carson's rule, the output bandwidth is most nearly:
        choice:
          show: '@{fix(it, 0)} kHz'
          right: {value: 2 * (D + fm)}
          wrong:
            - value: 2 * (D * f2 / f1 + fm)
              why: That scales the deviation by the overall change in carrier frequency. The mixer lowers the carrier but not the deviation.
            - value: 2 * D
              why: That is the frequency swing alone, without the message frequency on each side.
            - value: D + fm
              why: That covers only one side of the carrier.
        verify: out(f) = (f * n1 - lo * 1000) * n2; near(answer, out(fc + d / 1000) - out(fc - d / 1000) + 2 * fm)
        steps:
          - title: Follow the deviation through the first two stages
            text: |
              The multiplier scales every instantaneous frequency, so the deviation becomes $(@{n1})(@{d}) = @{n1 * d}$ Hz. The mixer subtracts the same amount from each, which moves the carrier from @{f1} MHz to @{f2} MHz and leaves the deviation alone.
          - title: Apply the second multiplier
            text: |
              It takes the carrier to @{f2 * n2} MHz and scales the deviation again.
              $$\Delta f = (@{n2})(@{n1 * d / 1000}) = @{D}\ \text{kHz}$$
          - title: Add the message frequency on both sides
            text: |
              No stage changes how often the frequency swings, so $f_m$ is still @{fm} kHz.
              $$B = 2(@{D} + @{fm}) \approx @{fix(2 * (D + fm), 0)}\ \text{kHz}$$
        takeaway: Multipliers scale the deviation, mixers do not, and neither changes the message frequency.
      - id: message-bandwidth-on-link
        title: Widest signal that a PCM link can carry
        skill: 4
        kind: chain
        variants:
          - {Rb: 900, p: 0.3, over: 25}
          - {Rb: 1320, p: 0.08, over: 20}
          - {Rb: 420, p: 1, over: 50}
        let:
          n: ceil(log2(100 / p))
          k: 2 * (1 + over / 100)
        prompt: |
          A @{commas(Rb)} kbit/s link carries one PCM signal with no overhead. The uniform quantizer spans $-V_p$ to $+V_p$ and rounds to the nearest level, and its error may not exceed @{p}% of $V_p$. Sampling must be at least @{over}% above the Nyquist rate. The greatest message bandwidth is most nearly:
        choice:
          show: '@{fix(it, 1)} kHz'
          right: {value: Rb / n / k}
          wrong:
            - value: Rb / (n + 1) / k
              why: That limits a whole step to @{p}% of $V_p$. Rounding errs by only half a step, so one bit fewer will do.
            - value: Rb / (n - 1) / k
              why: That uses @{n - 1} bits, whose half step is @{fix(100 / 2^(n - 1), 3)}% of $V_p$ and breaks the limit.
            - value: Rb / n / 2
              why: That samples at exactly the Nyquist rate, without the required margin.
        verify: bits = Rb / (answer * 2 * (100 + over) / 100); near(bits, round(bits)) and 2 / 2^bits / 2 <= p / 100 and 2 / 2^(bits - 1) / 2 > p / 100
        steps:
          - title: Turn the error limit into a number of levels
            text: |
              With $L$ levels, a step is $2V_p/L$ and the worst error is half of it, $V_p/L$. So $L$ must be at least
              $$\frac{1}{@{p / 100}} \approx @{fix(100 / p, 1)}$$
          - title: Find the sampling rate that the link allows
            text: |
              The next power of two is @{2^n}, so each sample takes @{n} bits.
              $$f_s = \frac{@{Rb}}{@{n}} = @{Rb / n}\ \text{kHz}$$
          - title: Work back to the message bandwidth
            text: |
              The sampling rate must be @{1 + over / 100} times twice the bandwidth.
              $$W = \frac{@{Rb / n}}{2(@{1 + over / 100})} = @{Rb / n / k}\ \text{kHz}$$
        takeaway: On a link of fixed bit rate, finer quantization is paid for with message bandwidth.
      - id: two-tone-angle-bandwidth
        title: Bandwidth from a signal's equation
        skill: 3
        kind: chain
        variants:
          - {a: 12, f1: 1, b: 3, f2: 4}
          - {a: 10, f1: 2, b: 2, f2: 5}
          - {a: 6, f1: 1.5, b: 4, f2: 3}
        let:
          D: a * f1 + b * f2
        prompt: |
          An angle-modulated signal is $10\cos[2\pi \times 10^8\,t + \phi(t)]$, where $t$ is in seconds and, in radians,
          $$\begin{aligned} \phi(t) = {} & @{a}\sin(@{2000 * f1}\pi t) \\ & + @{b}\sin(@{2000 * f2}\pi t) \end{aligned}$$
          By Carson's rule, its bandwidth is most nearly:
        choice:
          show: '@{fix(it, 0)} kHz'
          right: {value: 2 * (D + f2)}
          wrong:
            - value: 2 * (a + b + 1) * f2
              why: That applies the whole @{a + b} rad of phase swing at @{f2} kHz. Each term's deviation uses its own frequency.
            - value: 2 * (b + 1) * f2
              why: That keeps only the higher tone. The lower one adds @{a * f1} kHz to the peak deviation.
            - value: 4 * (D + f2)
              why: That reads the tones as @{2 * f1} kHz and @{2 * f2} kHz. The coefficient of $t$ is $2\pi f$.
        verify: shift(t) = slope(ph(u) = a * sin(2 * pi * f1 * u) + b * sin(2 * pi * f2 * u), t) / (2 * pi); near(answer / 2 - max(f1, f2), max(map(0:200, g(k) = shift(k / 100))), 1e-3)
        steps:
          - title: Read the two tone frequencies
            text: |
              Dividing each coefficient of $t$ by $2\pi$ gives @{f1} kHz and @{f2} kHz. The higher one is the message bandwidth.
          - title: Differentiate the phase
            text: |
              The frequency shift is $\phi'(t)/(2\pi)$. Each sine becomes a cosine whose amplitude is its phase swing times its frequency, and both cosines peak at $t = 0$.
              $$\begin{aligned} \Delta f &= @{a}(@{f1}) + @{b}(@{f2}) \\ &= @{D}\ \text{kHz} \end{aligned}$$
          - title: Combine the deviation with the message bandwidth
            text: |
              The spectrum reaches about that far on each side of the carrier.
              $$B = 2(@{D} + @{f2}) = @{2 * (D + f2)}\ \text{kHz}$$
        takeaway: Peak frequency deviation comes from the derivative of the phase, not from the phase itself.
  - id: digital-links
    title: Multiplexing and Digital Links
    cards:
      - title: Three ways to share a link
        text: |
          **Frequency division** gives each signal a band, with guard bands between neighbors. A message of bandwidth $W$ takes $2W$ as double sideband, or $W$ as single sideband.

          **Time division** repeats a frame that holds each signal's samples plus framing bits. A T1 frame has $24 \times 8 + 1 = 193$ bits and repeats 8,000 times a second, for 1.544 Mbit/s. A faster signal gets several slots in each frame.

          **Code division** gives each station an orthogonal code of ±1 chips. Multiply the received chips by one code and average: the other stations cancel, leaving +1, −1, or 0 for silence.
      - title: Check bits
        text: |
          For a **CRC**, append one zero fewer than the generator has bits, and divide by the generator using XOR in place of subtraction. The remainder is sent after the data. For data `101` and generator `111`, dividing `10100` leaves `01`, so `10101` is sent.

          A **Hamming code** corrects one error. Its $r$ parity bits must be able to name any of the $k + r$ positions in the block, or none:
          $$2^r \ge k + r + 1$$
          So $k = 4$ data bits need $r = 3$, and the line carries 7 bits for every 4 of data.
      - title: Symbols, bandwidth and capacity
        text: |
          A symbol with $M$ possible values carries $\log_2 M$ bits. On a carrier, $R_s$ symbols per second with the raised-cosine roll-off $\alpha$ occupy
          $$B = (1 + \alpha)R_s$$
          No scheme can reliably exceed the **Shannon capacity**:
          $$C = B\log_2\left(1 + \frac{S}{N}\right)$$
          Here $S/N$ is a power ratio, never decibels, and noise of one-sided density $N_0$ has the power $N = N_0B$. A 1 MHz channel with $S/N = 7$ can carry 3 Mbit/s. Levels in dBm are decibels above 1 mW, so gains and losses in dB simply add and subtract.
    problems:
      - id: fdm-channel-count
        title: Channels in a frequency-division band
        skill: 5
        variants:
          - {B: 238, W: 4, g: 2}
          - {B: 387, W: 5, g: 3}
          - {B: 625, W: 15, g: 5}
        let:
          N: floor((B + g) / (2 * W + g))
        prompt: |
          Audio signals, each extending to @{W} kHz, are sent by double-sideband AM and frequency multiplexed into a band @{B} kHz wide. Neighboring channels need a @{g} kHz guard band between them, but none is needed at the two edges of the band. How many signals fit?
        number:
          answer: N
          slips:
            - value: floor(B / (2 * W + g))
              why: That gives every channel a guard band. There is one guard band fewer than there are channels.
            - value: floor((B + g) / (W + g))
              why: That allows @{W} kHz for each channel, as in single sideband. Double sideband takes twice that.
        verify: answer == countOf(f(n) = n * 2 * W + (n - 1) * g <= B, 1, 200)
        steps:
          - title: Find the width of one channel
            text: |
              A sideband lies on each side of its carrier, so a channel is $2(@{W}) = @{2 * W}$ kHz wide.
          - title: Add up the channels and the gaps
            text: |
              Between $N$ channels there are $N - 1$ guard bands.
              $$@{2 * W}N + @{g}(N - 1) \le @{B}$$
          - title: Solve for the largest count
            text: |
              Collecting terms gives $@{2 * W + g}N \le @{B + g}$.
              $$N = \frac{@{B + g}}{@{2 * W + g}} = @{N}$$
        takeaway: Guard bands lie between channels, so there is one fewer of them.
      - id: cdma-despreading
        title: Decoding a code-division signal
        skill: 5
        variants:
          - {r: [1, -1, 3, 1], key: ten}
          - {r: [-1, 1, -3, -1], key: one}
          - {r: [1, -1, -1, -3], key: both}
          - {r: [-1, 1, 1, 3], key: neither}
        let:
          a: (r[1] - r[2] + r[3] - r[4]) / 4
          b: (r[1] + r[2] - r[3] - r[4]) / 4
        prompt: |
          Three synchronized CDMA stations each send one bit. A station sends its code for a 1 and the negative of its code for a 0.

          | Station | Code |
          |---|---|
          | P | $(+1, -1, +1, -1)$ |
          | Q | $(+1, +1, -1, -1)$ |
          | R | $(+1, +1, +1, +1)$ |

          The receiver gets the sum $(@{r})$. What did P and Q send?
        choice:
          pick: key
          options:
            - id: neither
              text: P sent 0 and Q sent 0
              why: That needs both correlations to be −1, but P's is @{a} and Q's is @{b}. The sign of a single chip does not give a bit.
            - id: one
              text: P sent 0 and Q sent 1
              why: That needs correlations of −1 for P and +1 for Q, but they are @{a} and @{b}. Each station is tested with its own code.
            - id: ten
              text: P sent 1 and Q sent 0
              why: That needs correlations of +1 for P and −1 for Q, but they are @{a} and @{b}. A positive result means a 1.
            - id: both
              text: P sent 1 and Q sent 1
              why: That needs both correlations to be +1, but P's is @{a} and Q's is @{b}. A nonzero result shows only that a station was sending.
        verify: 'p = (answer == "ten" or answer == "both") ? 1 : -1; q = (answer == "one" or answer == "both") ? 1 : -1; rest = r - p * [1, -1, 1, -1] - q * [1, 1, -1, -1]; max(rest) == min(rest) and abs(max(rest)) == 1'
        steps:
          - title: Correlate the received chips with P's code
            text: |
              The codes are orthogonal, so multiplying chip by chip and averaging cancels Q and R.
              $$\frac{@{r[1]} - @{par(r[2])} + @{par(r[3])} - @{par(r[4])}}{4} = @{a}$$
          - title: Do the same with Q's code
            text: |
              This time the last two chips change sign.
              $$\frac{@{r[1]} + @{par(r[2])} - @{par(r[3])} - @{par(r[4])}}{4} = @{b}$$
          - title: Turn the signs into bits
            text: |
              A result of +1 means the code itself was sent, and −1 means its negative. So P sent @{(a + 1) / 2} and Q sent @{(b + 1) / 2}.
        takeaway: Correlating with one orthogonal code removes every other station's signal.
      - id: crc-check-bits
        title: Check bits of a short frame
        skill: 6
        variants:
          - {d: 13}
          - {d: 9}
          - {d: 12}
        let:
          r0: d * 8
          r1: bitXor(r0, 88)
          r2: 'r1 >= 32 ? bitXor(r1, 44) : r1'
          r3: 'r2 >= 16 ? bitXor(r2, 22) : r2'
          r4: 'r3 >= 8 ? bitXor(r3, 11) : r3'
          two: 'iterate(f(x, k) = x >= 2^(6 - k) ? bitXor(x, 11 * 2^(3 - k)) : x, d * 4, 3)'
          four: 'r4 >= 4 ? bitXor(2 * r4, 11) : 2 * r4'
        prompt: |
          The data bits `@{bin(d, 4)}` are protected by a cyclic redundancy check with the generator $x^3 + x + 1$. The leftmost bit is the highest power, and no bits are preset or inverted. Which check bits are appended to the data?
        choice:
          show: '`@{bin(it, 3)}`'
          right: {value: r4}
          wrong:
            - value: bitXor(d, 11)
              why: That divides the data as it stands. Three zeros must be appended before dividing.
            - value: four
              why: That appends four zeros, one for each bit of the generator. The number of zeros is its degree, three.
            - value: two
              why: That stops the division one place early, before the last appended zero is used.
        verify: countOf(f(q) = bitXor(bitXor(8 * q, 2 * q), q) == 8 * d + answer, 0, 15) == 1
        steps:
          - title: Write the generator in bits and pad the data
            text: |
              The generator has no $x^2$ term, so it is `1011`. Its degree is 3, so three zeros make room for the check bits: `@{bin(r0, 7)}`.
          - title: Divide using XOR
            text: |
              Visit the four data positions from the left. Wherever the bit is 1, XOR `1011` in, starting at that position.

              | Position | Action | Result |
              |---|---|---|
              | 1 | XOR | `@{bin(r1, 7)}` |
              | 2 | @{r1 >= 32 ? "XOR" : "Skip"} | `@{bin(r2, 7)}` |
              | 3 | @{r2 >= 16 ? "XOR" : "Skip"} | `@{bin(r3, 7)}` |
              | 4 | @{r3 >= 8 ? "XOR" : "Skip"} | `@{bin(r4, 7)}` |
          - title: Keep the remainder
            text: |
              The last three bits, `@{bin(r4, 3)}`, replace the padding. The frame `@{bin(r0 + r4, 7)}` then divides by the generator exactly, which is what the receiver tests.
        takeaway: A CRC is the XOR remainder of the data after padding it with as many zeros as the generator's degree.
      - id: hamming-qam-bandwidth
        title: Bandwidth of a coded QAM link
        skill: 6
        kind: chain
        variants:
          - {Rd: 24, k: 8, M: 16, al: 0.25}
          - {Rd: 32, k: 16, M: 64, al: 0.2}
          - {Rd: 48, k: 12, M: 256, al: 0.3}
        let:
          r: ceil(log2(k + 1 + ceil(log2(k + 1))))
          Rc: Rd * (k + r) / k
          bits: log2(M)
          Rs: Rc / bits
        prompt: |
          A @{Rd} Mbit/s data stream is split into blocks of @{k} bits. Each block gets the fewest Hamming parity bits that can correct any single-bit error. The coded stream is sent by @{M}-QAM, using raised-cosine pulses with a roll-off of @{al}. The occupied RF bandwidth is most nearly:
        choice:
          show: '@{fix(it, 2)} MHz'
          right: {value: Rs * (1 + al)}
          wrong:
            - value: Rd / bits * (1 + al)
              why: That leaves out the parity bits, which must be transmitted in the same time as the data.
            - value: Rs
              why: That is the symbol rate, which equals the bandwidth only with zero roll-off.
            - value: 2 * Rs * (1 + al)
              why: That doubles for two sidebands, but $(1 + \alpha)R_s$ already includes both.
        verify: p = answer / (1 + al) * log(M, 2) / Rd * k - k; near(p + 1, round(p) + 1) and 2^p >= k + p + 1 and 2^(p - 1) < k + p
        steps:
          - title: Count the parity bits in a block
            text: |
              They must satisfy $2^r \ge @{k} + r + 1$. With $r = @{r - 1}$, the @{2^(r - 1)} patterns fall short of @{k + r}. With $r = @{r}$, the @{2^r} patterns are enough.
          - title: Find the coded bit rate
            text: |
              Every @{k} data bits become @{k + r} bits on the line.
              $$@{Rd} \times \frac{@{k + r}}{@{k}} = @{Rc}\ \text{Mbit/s}$$
          - title: Group the bits into symbols
            text: |
              Each symbol carries $\log_2 @{M} = @{bits}$ bits, so the link sends $@{Rc}/@{bits} = @{Rs}$ million symbols per second.
          - title: Allow for the roll-off
            text: |
              Pulse shaping widens the band by the fraction @{al}.
              $$B = (@{1 + al})(@{Rs}) = @{fix(Rs * (1 + al), 2)}\ \text{MHz}$$
        takeaway: Bandwidth follows the symbol rate, which coding raises and a larger constellation lowers.
      - id: mixed-rate-tdm
        title: Line rate of a mixed multiplexer
        skill: 5
        kind: chain
        variants:
          - {N1: 6, W1: 2, N2: 2, W2: 6, n: 10, F: 8}
          - {N1: 10, W1: 4, N2: 3, W2: 16, n: 8, F: 12}
          - {N1: 4, W1: 5, N2: 2, W2: 10, n: 12, F: 16}
        let:
          fr: 2 * W1
          k: W2 / W1
          slots: N1 + N2 * k
          bits: slots * n + F
        prompt: |
          A time-division multiplexer carries @{N1} signals limited to @{W1} kHz and @{N2} signals limited to @{W2} kHz. Each is sampled at its own Nyquist rate, with @{n} bits per sample. A frame holds one sample of each slow signal, as many samples of the fast signals as they need, and @{F} framing bits. The line rate is most nearly:
        choice:
          show: '@{commas(it)} kbit/s'
          right: {value: bits * fr}
          wrong:
            - value: ((N1 + N2) * n + F) * fr
              why: That gives each fast signal one slot per frame, which samples it at only @{fr} kHz.
            - value: ((N1 + N2) * n + F) * 2 * W2
              why: That samples every signal at @{2 * W2} kHz, but the slow ones need only @{fr} kHz.
            - value: slots * n * fr
              why: That counts the samples and leaves out the @{F} framing bits in each frame.
        verify: near(answer - F * 2 * W1, n * (N1 * 2 * W1 + N2 * 2 * W2))
        steps:
          - title: Find the frame rate
            text: |
              A slow signal appears once in each frame, so frames repeat at its Nyquist rate, $2(@{W1}) = @{fr}$ kHz.
          - title: Count the bits in a frame
            text: |
              A fast signal is sampled at @{2 * W2} kHz, so it needs @{k} slots per frame. That makes $@{N1} + @{N2}(@{k}) = @{slots}$ slots, and then the framing.
              $$(@{slots})(@{n}) + @{F} = @{bits}$$
          - title: Multiply frame length by frame rate
            text: |
              The framing bits occupy the line just as samples do.
              $$(@{bits})(@{fr}) = @{commas(bits * fr)}\ \text{kbit/s}$$
        takeaway: The slowest signal sets the frame rate, and faster signals take several slots in each frame.
      - id: shannon-transmit-power
        title: Least transmit power for a data rate
        skill: 6
        kind: chain
        variants:
          - {C: 30, B: 5, N0: -168, loss: 110}
          - {C: 100, B: 20, N0: -170, loss: 105}
          - {C: 16, B: 2, N0: -165, loss: 112}
        let:
          sn: 2^(C / B) - 1
          snd: 10 * log10(sn)
          bw: 10 * log10(B * 1e6)
          N: N0 + bw
        prompt: |
          A radio link must carry @{C} Mbit/s in a bandwidth of @{B} MHz. The receiver's white Gaussian noise has a one-sided density of @{N0} dBm/Hz, and the net loss from transmitter to receiver is @{loss} dB. According to Shannon's capacity formula, the least transmit power is most nearly:
        choice:
          show: '$@{fix(it, 0)}$ dBm'
          right: {value: N + snd + loss}
          wrong:
            - value: N + 2 * snd + loss
              why: That converts the signal-to-noise ratio with $20\log_{10}$. It is a power ratio, so the factor is 10.
            - value: N + 10 * log10(C / B) + loss
              why: That takes the @{C / B} bit/s per hertz as the signal-to-noise ratio. It is the base-2 logarithm of one plus that ratio.
            - value: N + 10 * log10(exp(C / B) - 1) + loss
              why: That uses the natural logarithm in the capacity formula. Capacity in bits needs base 2.
        verify: near(B * log2(1 + 10^((answer - loss) / 10) / (10^(N0 / 10) * B * 1e6)), C)
        steps:
          - title: Solve the capacity formula for the signal-to-noise ratio
            text: |
              The link needs $@{C}/@{B} = @{C / B}$ bit/s in each hertz.
              $$\frac{S}{N} = 2^@{C / B} - 1 = @{sn}$$
              As a power ratio, that is $10\log_{10}(@{sn}) \approx @{fix(snd, 1)}$ dB.
          - title: Find the noise power in the band
            text: |
              Multiplying the density by @{B} MHz adds $10\log_{10}(@{B} \times 10^6) \approx @{fix(bw, 1)}$ dB.
              $$@{N0} + @{fix(bw, 1)} = @{fix(N, 1)}\ \text{dBm}$$
          - title: Work back to the transmitter
            text: |
              The received signal must stand above the noise by the required ratio, and the transmitter must also make up the loss.
              $$\begin{aligned} P_t &= @{fix(N, 1)} + @{fix(snd, 1)} + @{loss} \\ &\approx @{fix(N + snd + loss, 0)}\ \text{dBm} \end{aligned}$$
        takeaway: Use Shannon's formula with plain power ratios, and switch to decibels for the link budget.
