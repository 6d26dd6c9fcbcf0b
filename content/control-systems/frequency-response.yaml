skills:
  - Find the gain in decibels and the phase at one frequency
  - Move between a transfer function and its straight-line Bode plot
  - Read and set gain and phase margins
  - Work out what a time delay does to the phase margin
  - Count unstable closed-loop poles with the Nyquist criterion
  - Estimate damping and speed from the phase margin and crossover
lessons:
  - id: bode-plots
    title: Gain, Phase and Bode Plots
    cards:
      - title: A sinusoid in, a sinusoid out
        text: |
          Once its transient has died, a stable system scales a sinusoid of frequency $\omega$ by $|G(j\omega)|$ and shifts it by the angle of $G(j\omega)$.

          A factor $s + a$, with $a > 0$, has a magnitude of $\sqrt{\omega^2 + a^2}$ and an angle of $\arctan(\omega/a)$. Numerator factors multiply the gain and add phase. Denominator factors divide and subtract.

          The gain in **decibels** is $20\log_{10}|G|$. At 1 rad/s, $1/(s + 1)$ has a gain of 0.707, or $-3$ dB, and a phase of $-45^\circ$.
      - title: Straight-line Bode plots
        text: |
          Write each factor as $1 + s/a$. It is close to 1 below its **corner** frequency $a$, and its size is close to $\omega/a$ above it.

          So a pole bends the gain down by 20 dB per decade and in the end adds $-90^\circ$. A zero does the opposite. A right-half-plane zero, $1 - s/a$, raises the gain but **lags**. An integrator gives $-20$ dB per decade and $-90^\circ$ everywhere.

          This plot is for $10/(1 + s/100)$.
        figures:
          - alt: The gain is flat at 20 dB up to 100 rad/s, and then falls by 20 dB per decade.
            plot: |
              x 1..10000 "ω (rad/s)" log
              y -20..40 "Gain (dB)" step=20
              axes height=110
              line 1,20 100,20 10000,-20
    problems:
      - id: decibels-at-one-frequency
        title: A gain in decibels
        skill: 1
        variants:
          - {K: 100, a: 4, w: 3}
          - {K: 40, a: 6, w: 8}
          - {K: 260, a: 12, w: 5}
        let:
          h: hypot(a, w)
          M: K / (w * h)
        prompt: |
          What is the exact gain of this system at $\omega = @{w}$ rad/s, in decibels?
          $$G(s) = \frac{@{K}}{s(s + @{a})}$$
        number:
          answer: 20 * log10(M)
          decimals: 1
          unit: dB
          slips:
            - value: 10 * log10(M)
              why: The factor 10 is for power ratios. An amplitude ratio takes 20.
            - value: 20 * log10(K / (w * (w + a)))
              why: That adds the real and imaginary parts directly. They combine by Pythagoras.
        verify: near(10^(answer / 20), abs(K / (w * i * (w * i + a))))
        steps:
          - title: Find the size of each factor
            text: |
              At $s = j@{w}$, the factor $s$ has a magnitude of @{w}. The other is $@{a} + j@{w}$.
              $$\sqrt{@{a}^2 + @{w}^2} = @{h}$$
          - title: Combine the magnitudes
            text: |
              Both factors are in the denominator.
              $$|G| = \frac{@{K}}{@{w} \times @{h}} \approx @{sig(M, 3)}$$
          - title: Convert the ratio to decibels
            text: |
              The ratio is @{M > 1 ? "above" : "below"} 1, so the result is @{M > 1 ? "positive" : "negative"}.
              $$20\log_{10}(@{sig(M, 3)}) \approx @{fix(20 * log10(M), 1)}\ \text{dB}$$
        takeaway: Multiply and divide the magnitudes of the factors, and then take 20 times the logarithm.
      - id: high-frequency-limits
        title: Far above every corner
        skill: 2
        prompt: |
          Match each transfer function to the slope and phase that its Bode plot approaches at high frequency.
        match:
          - left: $\dfrac{1 + s}{(1 + s/5)^2}$
            right: −20 dB/decade, −90°
            why: The zero offsets one of the two poles in both slope and phase.
          - left: $\dfrac{1 - s}{(1 + s/5)^2}$
            right: −20 dB/decade, −270°
            why: This zero offsets one pole's slope but adds a lag of its own.
          - left: $\dfrac{1}{s(1 + s/5)}$
            right: −40 dB/decade, −180°
            why: The integrator and the pole each give −20 dB per decade and −90°.
          - left: $\dfrac{1}{s(1 + s/5)^2}$
            right: −60 dB/decade, −270°
            why: There are three poles and no zeros.
        steps:
          - title: Count poles minus zeros for the slope
            text: |
              Each excess pole gives −20 dB per decade. The two functions with a zero have an excess of one, and the others have two and three.
          - title: Add up the lag of the poles
            text: |
              Each pole ends at −90°. Two poles give −180°, and three give −270°.
          - title: Include the phase of each zero
            text: |
              The factors $1 + j\omega$ and $1 - j\omega$ are equal in size, but their angles tend to +90° and −90°. With two poles, the totals are −90° and −270°.
        takeaway: More lag than the gain slope suggests is a sign of a right-half-plane zero or a delay.
      - id: model-from-asymptotes
        title: A transfer function from its gain plot
        skill: 2
        variants:
          - {g: 20, p: 1, z: 100}
          - {g: 40, p: 10, z: 100}
          - {g: 20, p: 1, z: 10}
        let:
          K0: 10^(g / 20)
          lo: g - 20 * log10(z / p)
        prompt: |
          Which transfer function has this straight-line gain plot?
        figures:
          - alt: The gain is flat at @{g} dB up to @{p} rad/s, falls to @{lo} dB at @{z} rad/s, and is flat after that.
            plot: |
              x 0.1..1000 "ω (rad/s)" log
              y -40..60 "Gain (dB)" step=20
              line 0.1,@{g} @{p},@{g} @{z},@{lo} 1000,@{lo}
        choice:
          show: '$\dfrac{@{it[1]}(1 @{term(1 / it[2], "s")})}{1 @{term(1 / it[3], "s")}}$'
          right: {value: '[K0, z, p]'}
          wrong:
            - value: '[K0, p, z]'
              why: That puts the zero at the lower corner, so the gain would rise there.
            - value: '[g, z, p]'
              why: That uses the decibel value as the gain. It must be converted to a ratio.
            - value: '[K0^2, z, p]'
              why: That converts decibels with a factor of 10, as for power. A gain takes 20.
        verify: 'm(w) = 20 * log10(abs(answer[1] * (1 + w * i / answer[2]) / (1 + w * i / answer[3]))); abs(m(0.001) - g) < 0.1 and abs(m(p) - g + 3) < 0.1'
        steps:
          - title: Read the low-frequency level
            text: |
              The plot starts flat, so there is no integrator, and its height is the DC gain.
              $$10^{@{g}/20} = @{K0}$$
          - title: Interpret each corner
            text: |
              The slope drops by 20 dB per decade at @{p} rad/s, which is a pole. It levels off again at @{z} rad/s, which is a zero.
          - title: Write factors that equal one at DC
            text: |
              A corner at $a$ gives $1 + s/a$, so the constant in front stays @{K0}.
              $$G = \frac{@{K0}(1 @{term(1 / z, "s")})}{1 @{term(1 / p, "s")}}$$
        takeaway: A downward bend in a gain plot is a pole, and an upward bend is a zero.
      - id: sensor-from-phase-lag
        title: A true amplitude from a lagging reading
        skill: 1
        kind: chain
        variants:
          - {T: 12, d: 2, B: 3}
          - {T: 40, d: 4, B: 6}
          - {T: 24, d: 3, B: 8}
        let:
          ph: 360 * d / T
        prompt: |
          A temperature swings sinusoidally with a period of @{T} s. It is measured by a probe with the transfer function $1/(\tau s + 1)$. In the steady state, the reading has an amplitude of @{B} °C, and its peaks come @{d} s after the true ones.

          What is the amplitude of the true temperature?
        number:
          answer: B / cosd(ph)
          decimals: 1
          unit: °C
          slips:
            - value: B * cosd(ph)
              why: That applies the probe's gain to the reading. The true swing is the reading divided by that gain.
            - value: B * sqrt(1 + (2 * pi * d / T)^2)
              why: That takes the time shift as $\tau$, which holds only for very slow swings.
        verify: 'w = 2 * pi / T; c = root(f(u) = arg(1 / (1 + w * u * i)) + w * d, 0.01, 100); near(answer * abs(1 / (1 + w * c * i)), B)'
        steps:
          - title: Turn the time shift into a phase
            text: |
              A whole period is 360°, so the reading lags by
              $$360^\circ \times \frac{@{d}}{@{T}} = @{ph}^\circ$$
          - title: Use the phase to characterize the probe
            text: |
              A first-order system lags by $\arctan(\omega\tau)$.
              $$\omega\tau = \tan(@{ph}^\circ) \approx @{fix(tand(ph), 3)}$$
          - title: Undo the probe's attenuation
            text: |
              The probe divides the amplitude by $\sqrt{1 + (\omega\tau)^2}$, so multiply it back. In °C,
              $$@{B}\sqrt{1 + @{fix(tand(ph), 3)}^2} \approx @{fix(B / cosd(ph), 1)}$$
        takeaway: For a first-order system, the phase lag at a frequency also fixes the attenuation there.
      - id: gain-from-crossover
        title: A gain constant from a sloping plot
        skill: 2
        kind: chain
        variants:
          - {p: 2, wc: 10}
          - {p: 5, wc: 20}
          - {p: 3, wc: 18}
        let:
          K: wc^2 / p
        prompt: |
          This straight-line gain plot belongs to
          $$G(s) = \frac{K}{s(1 + s/p)}$$
          The corner and the 0 dB crossing are labeled with their frequencies. What is $K$?
        figures:
          - alt: The gain falls by 20 dB per decade to a corner at @{p} rad/s, and then by 40 dB per decade, crossing 0 dB at @{wc} rad/s.
            plot: |
              x 0.1..100 "ω (rad/s)" log
              y -40..80 "Gain (dB)" step=20
              line 0.1,@{20 * log10(10 * K)} @{p},@{20 * log10(K / p)} 90,@{40 * log10(wc / 90)}
              point @{p},@{20 * log10(K / p)} "@{p} rad/s" above-right
              point @{wc},0 "@{wc} rad/s" above-right
        number:
          answer: K
          decimals: 0
          slips:
            - value: wc
              why: The crossing equals $K$ only if it comes before the corner, while the slope is still −20 dB per decade.
            - value: wc^2
              why: That is $Kp$, the constant when the denominator is written as $s(s + p)$.
            - value: K / p
              why: That is the gain at the corner, which is $K/p$.
        verify: near(20 * log10(answer) - 20 * log10(p), 40 * log10(wc / p))
        steps:
          - title: Identify the pole
            text: |
              The slope steepens at @{p} rad/s, so $p = @{p}$. The crossing at @{wc} rad/s lies on the steeper part.
          - title: Write the asymptote for that part
            text: |
              Above the corner, the size of $1 + s/p$ is taken as $\omega/p$.
              $$|G| \approx \frac{K}{\omega(\omega/p)} = \frac{Kp}{\omega^2}$$
          - title: Set it to one at the crossing
            text: |
              A gain of 0 dB is a ratio of 1.
              $$K = \frac{@{wc}^2}{@{p}} = @{K}$$
        takeaway: Use the asymptote of the segment on which the known point actually lies.
  - id: margins-and-delay
    title: Margins and Time Delay
    cards:
      - title: Two distances from instability
        text: |
          A negative feedback loop oscillates if its loop gain $L$ has a gain of 0 dB and a phase of −180° at one frequency.

          The **phase margin** is 180° plus the phase at the **gain crossover** $\omega_c$, where the gain is 0 dB. The **gain margin** is how far the gain is below 0 dB where the phase is −180°.

          A phase of −140° at crossover leaves a 40° margin. A gain of $-6$ dB at −180° means that the gain can double.
      - title: Gain slides one curve only
        text: |
          Multiplying $L$ by a positive constant moves its gain plot up or down and leaves its phase plot alone. The crossover moves, and so the phase margin changes.

          To set a margin, find the frequency that has the phase you want, and scale the gain there to 1. Here the gain has been divided by 10, which moves the crossover from about 3 rad/s to 0.8 rad/s.
        figures:
          - alt: Two parallel gain curves lie 20 dB apart. The upper crosses 0 dB near 3 rad/s and the lower near 0.8 rad/s.
            plot: |
              x 0.1..10 "ω (rad/s)" log
              y -40..40 "Gain (dB)" step=20
              axes height=130
              fn 20*log10(10/(x*sqrt(1+x^2))) "L"
              fn 20*log10(1/(x*sqrt(1+x^2))) "L/10" dashed
      - title: A delay costs only phase
        text: |
          A delay of $T$ seconds has the transfer function $e^{-sT}$. Its gain is 1 at every frequency, so it does not move the gain crossover. Its phase is $-\omega T$ in **radians**.

          It therefore removes $\omega_cT$ radians of phase margin. At a crossover of 2 rad/s, a 0.1 s delay costs 0.2 rad, or 11.5°. The **delay margin** is the delay that would use up the whole phase margin.
    problems:
      - id: read-phase-margin
        title: A phase margin from a Bode plot
        skill: 3
        variants:
          - {wc: 10, pm: 30}
          - {wc: 1, pm: 60}
          - {wc: 10, pm: 15}
        let:
          p: wc * tand(pm)
          K: wc * sqrt(1 + (wc / p)^2)
        prompt: |
          These plots show the loop gain of a negative feedback system. What is its phase margin?
        figures:
          - alt: The gain falls steadily and crosses 0 dB at @{wc} rad/s.
            plot: |
              x 0.1..100 "ω (rad/s)" log
              y -40..60 "Gain (dB)" step=20
              axes height=120
              fn 20*log10(@{K}/(x*sqrt(1+(x/@{p})^2)))
          - alt: The phase falls from −90° toward −180°, passing @{pm - 180}° at @{wc} rad/s.
            plot: |
              x 0.1..100 "ω (rad/s)" log
              y -180..-90 "Phase (°)" step=15
              axes height=130
              fn -90-atan(x/@{p})*180/pi
        choice:
          show: '$@{it}^\circ$'
          right: {value: pm}
          wrong:
            - value: 180 - pm
              why: That is the phase lag at crossover. The margin is the extra lag that would bring it to 180°.
            - value: 90 - pm
              why: That measures down from −90°, where the curve starts. The margin is measured up from −180°.
            - value: -pm
              why: The phase at crossover is above −180°, so the margin is positive.
        verify: near(answer, arg(-1 / (wc * i * (1 + i / tand(pm)))) * 180 / pi)
        steps:
          - title: Find the gain crossover
            text: |
              The gain curve passes through 0 dB at @{wc} rad/s. There a signal returns around the loop at its original size.
          - title: Read the phase at the same frequency
            text: |
              On the phase plot, @{wc} rad/s gives $@{pm - 180}^\circ$.
          - title: Measure the distance to −180°
            text: |
              This much more lag would make the loop oscillate.
              $$180^\circ - @{180 - pm}^\circ = @{pm}^\circ$$
        takeaway: Find the frequency on the gain plot, and read the phase margin on the phase plot.
      - id: read-gain-margin
        title: How much more gain a loop can take
        skill: 3
        variants:
          - {w0: 10, g: 20}
          - {w0: 1, g: 10}
          - {w0: 10, g: 30}
        let:
          F: 10^(g / 20)
          K: 2 * w0 / F
        prompt: |
          A stable negative feedback system has the loop gain shown. By about what factor can its gain be multiplied before it becomes unstable?
        figures:
          - alt: The gain falls steadily, and is −@{g} dB at @{w0} rad/s.
            plot: |
              x 0.1..100 "ω (rad/s)" log
              y -50..30 "Gain (dB)" step=10
              axes height=160
              fn 20*log10(@{K}/(x*(1+(x/@{w0})^2)))
          - alt: The phase falls from about −90° toward −270°, passing −180° at @{w0} rad/s.
            plot: |
              x 0.1..100 "ω (rad/s)" log
              y -270..-90 "Phase (°)" step=45
              axes height=100
              fn -90-2*atan(x/@{w0})*180/pi
        choice:
          show: '@{it < 100 ? sig(it, 2) : commas(it)}'
          right: {value: F}
          wrong:
            - value: F^2
              why: That converts the decibels as a power ratio. For a gain, divide them by 20.
            - value: 1 / F
              why: That is the loop's present gain at −180°. The margin is its reciprocal.
            - value: '1000000'
              text: Any factor
              why: The gain margin is unlimited only if the phase never reaches −180°, and here it does.
        verify: 'k = answer * 2 * w0^3 * 10^(-g / 20); near(k, (2 * w0) * w0^2)'
        steps:
          - title: Find the phase crossover
            text: |
              The phase reaches −180° at @{w0} rad/s. Changing the gain will not move this frequency.
          - title: Read the gain there
            text: |
              The gain plot shows $-@{g}$ dB, so the curve can rise by @{g} dB before it reaches 0 dB at that frequency.
          - title: Convert the margin to a factor
            text: |
              Each 20 dB is a factor of ten.
              $$10^{@{g}/20} \approx @{sig(F, 2)}$$
        takeaway: The gain margin is read where the phase is −180°, not where the gain is 0 dB.
      - id: margin-after-network-delay
        title: A loop closed over a network
        skill: 4
        variants:
          - {pm: 55, wc: 8, T: 40}
          - {pm: 62, wc: 20, T: 30}
          - {pm: 48, wc: 5, T: 90}
        let:
          r: wc * T / 1000
        prompt: |
          A loop has a phase margin of @{pm}° at its gain crossover of @{wc} rad/s. Moving its controller onto a network adds a pure delay of @{T} ms. What is the new phase margin?
        number:
          answer: pm - r * 180 / pi
          decimals: 1
          unit: degrees
          slips:
            - value: pm - r
              why: The product $\omega T$ is in radians, and must be converted before it is subtracted from degrees.
            - value: r * 180 / pi
              why: That is the phase lost, not the margin that remains.
        verify: near(polar(1, answer - 180), polar(1, pm - 180) * exp(-wc * i * T / 1000))
        steps:
          - title: Decide whether the crossover moves
            text: |
              A delay shifts a sinusoid without changing its size. The gain plot is the same, so the crossover stays at @{wc} rad/s.
          - title: Find the delay's lag at that frequency
            text: |
              It is $@{wc} \times @{T / 1000} = @{r}$ rad. In degrees,
              $$@{r} \times \frac{180}{\pi} \approx @{fix(r * 180 / pi, 1)}$$
          - title: Take it from the margin
            text: |
              The extra lag moves the phase toward −180°.
              $$@{pm}^\circ - @{fix(r * 180 / pi, 1)}^\circ = @{fix(pm - r * 180 / pi, 1)}^\circ$$
        takeaway: The same delay costs a fast loop more phase margin than a slow one.
      - id: gain-for-phase-margin
        title: Setting a margin with gain alone
        skill: 3
        kind: chain
        variants:
          - {p: 4, pm: 50}
          - {p: 5, pm: 40}
          - {p: 6, pm: 60}
        let:
          th: (90 - pm) / 2
          w: p * tand(th)
          w2: p * tand(2 * th)
        prompt: |
          What gain $K$ gives this negative feedback loop a phase margin of @{pm}°?
          $$L(s) = \frac{K}{s(s + @{p})^2}$$
        number:
          answer: w * (w^2 + p^2)
          significant: 3
          slips:
            - value: w2 * (w2^2 + p^2)
              why: That gives all the allowed lag to one pole, but the pole at $-@{p}$ is double.
            - value: w * p^2
              why: That uses the low-frequency asymptote, ignoring how much the two poles have already cut the gain.
        verify: 'u = root(f(v) = abs(answer / (v * i * (v * i + p)^2)) - 1, 0.01, 100); near(arg(-1 / (u * i * (u * i + p)^2)) * 180 / pi, pm)'
        steps:
          - title: Share out the lag that is allowed
            text: |
              The phase at crossover must be $-@{180 - pm}^\circ$. The integrator takes 90°, which leaves @{90 - pm}° for the two equal poles, or @{th}° each.
          - title: Find the frequency with that phase
            text: |
              Each pole lags by $\arctan(\omega/@{p})$. In rad/s,
              $$\omega_c = @{p}\tan(@{th}^\circ) \approx @{fix(w, 3)}$$
          - title: Make the gain one there
            text: |
              $K$ must equal the size of the denominator, $\omega_c(\omega_c^2 + @{p^2})$.
              $$K = @{fix(w, 3)} \times @{fix(w^2 + p^2, 2)} \approx @{sig(w * (w^2 + p^2), 3)}$$
        takeaway: The wanted phase picks the crossover frequency, and the gain is then chosen to put it there.
      - id: delay-margin-of-lag
        title: The longest delay that a loop survives
        skill: 4
        kind: chain
        variants:
          - {K: 5, a: 3}
          - {K: 13, a: 5}
          - {K: 10, a: 8}
        let:
          w: sqrt(K^2 - a^2)
          lag: atan(w / a)
        prompt: |
          A negative feedback loop has the loop gain
          $$L(s) = \frac{@{K}e^{-sT}}{s + @{a}}$$
          with time in seconds. As $T$ rises from zero, at what delay does it reach the edge of stability?
        number:
          answer: (pi - lag) / w
          decimals: 3
          unit: s
          slips:
            - value: lag / w
              why: That uses the pole's lag. The delay may use up what is left between that lag and 180°.
            - value: (pi - atan(K / a)) / K
              why: That takes the crossover as @{K} rad/s, from the asymptote. The pole is too close for that.
            - value: (pi - lag) / w * 180 / pi
              why: That divides a margin in degrees by a frequency in radians per second.
        verify: 'u = root(f(v) = atan(v / a) + v * answer - pi, 0.001, 200); near(abs(K / (u * i + a)), 1)'
        steps:
          - title: Find the gain crossover
            text: |
              The delay has a gain of 1, so $|L| = 1$ needs $\omega^2 + @{a}^2 = @{K}^2$.
              $$\omega_c = \sqrt{@{K^2} - @{a^2}} = @{w}\ \text{rad/s}$$
          - title: Find the margin without the delay
            text: |
              The pole lags by $\arctan(@{w}/@{a})$, which is @{fix(lag, 3)} rad. In radians, the margin is
              $$\pi - @{fix(lag, 3)} \approx @{fix(pi - lag, 3)}$$
          - title: Let the delay use all of it
            text: |
              The loop oscillates when $\omega_cT$ equals that margin.
              $$T = \frac{@{fix(pi - lag, 3)}}{@{w}} \approx @{fix((pi - lag) / w, 3)}\ \text{s}$$
        takeaway: The delay margin is the phase margin in radians divided by the crossover frequency.
  - id: nyquist-and-time-response
    title: From Open Loop to Closed Loop
    cards:
      - title: The Nyquist criterion
        text: |
          The **Nyquist plot** traces $L(j\omega)$ in the complex plane for all $\omega$. Negative frequencies give the mirror image of the positive ones.
          $$Z = N + P$$
          Here $P$ counts the right-half-plane poles of $L$, and $Z$ counts those of the closed loop. $N$ is the net number of **clockwise** turns around $-1$, so a counterclockwise turn counts as $-1$.

          For $L = 2/(s - 1)$, shown here, $P = 1$ and $N = -1$. The closed loop is stable.
        figures:
          - alt: A circle through −2 and the origin runs counterclockwise around the point −1.
            plot: |
              x -3..1 "Re" step=1
              y -1.2..1.2 "Im" step=1
              axes equal
              param -1+cos(t), sin(t) on=0..pi blue midarrow
              param -1+cos(t), sin(t) on=pi..2*pi blue midarrow
              point -1,0 red
      - title: Counting turns, and changing the gain
        text: |
          To count encirclements, look along the real axis to the left of the critical point. Each upward crossing there is one clockwise turn, and each downward crossing cancels one. A crossing at a nonzero frequency happens twice, since the mirror image crosses in the same direction.

          An extra gain $K$ scales the whole plot. It is easier to keep the plot and move the critical point to $-1/K$. For $K = 5$, count the turns around $-0.2$.
      - title: Margin sets damping, crossover sets speed
        text: |
          When a closed loop is roughly second order, and its phase margin is below about 65°,
          $$\zeta \approx \frac{\text{PM in degrees}}{100}$$
          Its natural frequency is roughly the crossover $\omega_c$. So at a fixed margin, doubling the crossover halves every response time.

          A 50° margin at 8 rad/s suggests $\zeta = 0.5$. The overshoot, $e^{-\pi\zeta/\sqrt{1 - \zeta^2}}$, is then 16%, and the settling time $4/(\zeta\omega_n)$ is about 1 s.
    problems:
      - id: rank-loops-by-settling
        title: Four loops known only by their margins
        skill: 6
        prompt: |
          Four loops behave roughly as second-order systems. Each is listed with its phase margin and gain crossover. Order them by estimated settling time, **shortest** first.
        order:
          - text: 50° at 40 rad/s
            why: Good damping and a high crossover give a decay rate near 20 s⁻¹.
          - text: 15° at 60 rad/s
            why: It rises fastest, but it rings, and its envelope decays at only about 9 s⁻¹.
          - text: 40° at 10 rad/s
            why: It is better damped but much slower, with a decay rate near 4 s⁻¹.
          - text: 60° at 2 rad/s
            why: The best margin cannot make up for so low a crossover.
        verify: 50 * 40 > 15 * 60 and 15 * 60 > 40 * 10 and 40 * 10 > 60 * 2
        steps:
          - title: Decide what sets the settling time
            text: |
              The transient's envelope decays at the rate $\zeta\omega_n$, so damping and speed both count.
          - title: Estimate that rate for each loop
            text: |
              Take $\zeta$ as the margin over 100, and $\omega_n$ as the crossover.

              | $\zeta$ | $\omega_n$ | Product |
              |---|---|---|
              | 0.50 | 40 | 20 |
              | 0.15 | 60 | 9 |
              | 0.40 | 10 | 4 |
              | 0.60 | 2 | 1.2 |
          - title: Convert the rates to times
            text: |
              Dividing 4 by each gives about 0.2 s, 0.4 s, 1 s and 3 s. These gaps are far larger than the error in the estimates.
        takeaway: Settling depends on the product of phase margin and crossover, not on either alone.
      - id: overshoot-from-measurements
        title: Overshoot predicted from a frequency test
        skill: 6
        kind: chain
        variants:
          - {g: [9, 0, -11, -24], ph: [-120, -140, -162, -180], k: 2, w: 4}
          - {g: [18, 10, 0, -12], ph: [-110, -128, -150, -180], k: 3, w: 8}
          - {g: [8, 0, -9, -21], ph: [-108, -125, -150, -180], k: 2, w: 4}
        let:
          pm: 180 + ph[k]
          z: pm / 100
          q: pi * z / sqrt(1 - z^2)
          zg: -g[4] / 100
        prompt: |
          The forward path of a unity negative feedback servo is measured with the loop open.

          | rad/s | Gain (dB) | Phase |
          |---|---|---|
          | 2 | $@{g[1]}$ | $@{ph[1]}^\circ$ |
          | 4 | $@{g[2]}$ | $@{ph[2]}^\circ$ |
          | 8 | $@{g[3]}$ | $@{ph[3]}^\circ$ |
          | 16 | $@{g[4]}$ | $@{ph[4]}^\circ$ |

          Treat the closed loop as second order, with $\zeta$ equal to the phase margin in degrees divided by 100. What step overshoot does that predict?
        number:
          answer: 100 * exp(-q)
          decimals: 0
          unit: '%'
          slips:
            - value: 100 * exp(-pi * zg / sqrt(1 - zg^2))
              why: That uses the gain margin of @{-g[4]} dB in place of the phase margin.
            - value: pm
              why: That is the damping ratio as a percent. The overshoot still has to be found from it.
        verify: 'c = (180 + ph[k]) / 100; g[k] == 0 and near(1 + answer / 100, ode(f(t, u) = [u[2], 1 - u[1] - 2 * c * u[2]], 0, [0, 0], pi / sqrt(1 - c^2))[1], 0.0001)'
        steps:
          - title: Pick the row that gives the phase margin
            text: |
              The gain is 0 dB at @{w} rad/s, where the phase is $@{ph[k]}^\circ$. The margin is $180 - @{-ph[k]} = @{pm}$ degrees.
          - title: Find the decay over half a cycle
            text: |
              The margin suggests $\zeta = @{z}$, so the exponent in the overshoot is
              $$\frac{@{z}\pi}{\sqrt{1 - @{z}^2}} \approx @{fix(q, 3)}$$
          - title: Evaluate the overshoot
            text: |
              The first peak exceeds the final value by the fraction $e^{-@{fix(q, 3)}}$, or about @{fix(100 * exp(-q), 0)}%. The crossover affects only when that peak comes.
        takeaway: An open-loop phase margin predicts overshoot before the loop is ever closed.
      - id: turns-needed
        title: The encirclements that stability needs
        skill: 5
        variants:
          - {z: -1, p: -8, a: -2, b: 5, P: 2, key: two}
          - {z: -3, p: 1, a: 6, b: 13, P: 1, key: one}
          - {z: 4, p: -2, a: 2, b: 10, P: 0, key: none}
        prompt: |
          A negative feedback loop has
          $$L(s) = \frac{K@{factor(z, "s")}}{@{factor(p, "s")}(@{poly([1, a, b], "s")})}$$
          For the closed loop to be stable, what net encirclement of $-1$ must its full Nyquist plot make, as $\omega$ increases?
        choice:
          pick: key
          options:
            - id: none
              text: No net encirclement
              value: '0'
              why: That rule is for a stable open loop. Here it would leave @{plural(P, "unstable pole")} in the closed loop.
            - id: one
              text: One, counterclockwise
              value: '-1'
              why: '@{P == 2 ? "The unstable quadratic has two roots, and each needs its own turn." : "That counts the right-half-plane zero, but only poles enter the criterion."}'
            - id: two
              text: Two, counterclockwise
              value: '-2'
              why: The quadratic has positive coefficients, so its two roots are stable and need no turns.
            - id: cw
              text: Two, clockwise
              value: '2'
              why: Each clockwise turn adds an unstable closed-loop pole instead of removing one.
        verify: 'r = concat([p], re(polynomialRoot(b, a, 1))); answer + count(filter(r, "x > 0")) == 0'
        steps:
          - title: Locate the open-loop poles
            text: |
              They are at $@{p}$ and $@{-a / 2} \pm j@{sqrt(b - a^2 / 4)}$. The zero shapes the plot but is not counted.
          - title: Count those in the right half plane
            text: |
              Only positive real parts count, so $P = @{P}$.
          - title: Require a closed loop with no unstable pole
            text: |
              Setting $Z = N + P$ to zero gives $N = @{0 - P}$. @{P == 0 ? "The plot must make no net turn around the critical point" : "A negative count of clockwise turns means that they are counterclockwise"}.
        takeaway: A stable loop circles −1 counterclockwise once for each unstable open-loop pole.
      - id: count-from-nyquist-plot
        title: Reading a Nyquist plot with two lobes
        skill: 5
        kind: chain
        variants:
          - {K: 8, N: -1, key: z0, at: 'inside the left lobe, which runs counterclockwise'}
          - {K: 14, N: 1, key: z2, at: 'inside the right lobe, which runs clockwise'}
          - {K: 5, N: 0, key: z1, at: 'to the left of the whole plot, outside both lobes'}
        prompt: |
          A loop gain has exactly one pole in the right half plane. This is its full Nyquist plot, with arrows toward increasing $\omega$ and a dot at $-1$. With negative feedback, how many closed-loop poles are in the right half plane?
        figures:
          - alt: A figure of eight lies along the negative real axis. Its left lobe, from @{fix(-K / 6, 2)} to @{-K / 10}, runs counterclockwise. Its right lobe, from there to the origin, runs clockwise.
            plot: |
              x -2.5..0.25 "Re" step=0.5
              y -0.18..0.18 "Im" bare
              axes height=190
              param -@{K}*(6+4*t^2)/((6+4*t^2)^2+(t-t^3)^2), -@{K}*(t-t^3)/((6+4*t^2)^2+(t-t^3)^2) on=-0.78..0.88 blue arrow
              param -@{K}*(6+4*t^2)/((6+4*t^2)^2+(t-t^3)^2), -@{K}*(t-t^3)/((6+4*t^2)^2+(t-t^3)^2) on=0.86..1.3 blue arrow
              param -@{K}*(6+4*t^2)/((6+4*t^2)^2+(t-t^3)^2), -@{K}*(t-t^3)/((6+4*t^2)^2+(t-t^3)^2) on=1.27..20 blue
              param -@{K}*(6+4*t^2)/((6+4*t^2)^2+(t-t^3)^2), -@{K}*(t-t^3)/((6+4*t^2)^2+(t-t^3)^2) on=-1.2..-0.76 blue arrow
              param -@{K}*(6+4*t^2)/((6+4*t^2)^2+(t-t^3)^2), -@{K}*(t-t^3)/((6+4*t^2)^2+(t-t^3)^2) on=-20..-1.17 blue arrow
              point -1,0 red
        choice:
          pick: key
          shuffle: false
          options:
            - id: z0
              text: None
              value: '0'
              why: With one unstable open-loop pole, stability needs a counterclockwise turn around $-1$, and there is none.
            - id: z1
              text: One
              value: '1'
              why: That is the open loop's count. The plot encircles $-1$, so the closed loop's is different.
            - id: z2
              text: Two
              value: '2'
              why: That needs a clockwise turn around $-1$, but the dot is not inside the clockwise lobe.
            - id: z3
              text: Three
              value: '3'
              why: That adds a turn for each lobe. Only a lobe that surrounds $-1$ counts.
        verify: 'c = [4, (4 - (K - 6)) / 4, K - 6]; answer == (c[1] * c[2] < 0 ? 1 : 0) + (c[2] * c[3] < 0 ? 1 : 0)'
        steps:
          - title: Find which part of the plot surrounds the critical point
            text: |
              The dot is @{at}.
          - title: Give the encirclements their sign
            text: |
              Clockwise turns count as positive and counterclockwise turns as negative, so $N = @{N}$.
          - title: Add the unstable open-loop pole
            text: |
              The encirclements give only the change from the open loop's count, $P = 1$.
              $$Z = @{N} + 1 = @{N + 1}$$
        takeaway: A Nyquist plot cannot show stability until you know how many open-loop poles are unstable.
      - id: conditionally-stable-gains
        title: A plot with three crossings
        skill: 5
        kind: chain
        variants:
          - {a: 8, b: 2, c: 0.25, bad: 0.25, low: 0.1, mid: 0.8, high: 2.5}
          - {a: 12, b: 3, c: 0.1, bad: 0.2, low: 0.05, mid: 0.5, high: 5}
          - {a: 20, b: 5, c: 0.2, bad: 0.1, low: 0.04, mid: 0.4, high: 4}
        prompt: |
          A stable $G(s)$ has a positive DC gain. For $\omega > 0$, its Nyquist plot crosses the negative real axis three times on its way to the origin. It goes upward at $-@{a}$, downward at $-@{b}$ and upward at $-@{c}$.

          For which of these gains is the negative feedback loop around $KG$ **unstable**?
        choice:
          show: '$K = @{it}$'
          right: {value: bad}
          wrong:
            - value: low
              why: The critical point is at $@{-1 / low}$, to the left of every crossing, so it is not encircled.
            - value: mid
              why: Two crossings lie to the left of $@{-1 / mid}$, but they go opposite ways and cancel.
            - value: high
              why: It is the highest gain offered, but the last crossing scales only to $@{-c * high}$ and has not passed $-1$.
        verify: '(answer * a > 1 ? 2 : 0) - (answer * b > 1 ? 2 : 0) + (answer * c > 1 ? 2 : 0) > 0'
        steps:
          - title: State what stability requires
            text: |
              $G$ has no unstable pole, so its plot must make no net turn around the point $-1/K$.
          - title: Count the turns for each position of that point
            text: |
              With the mirror image, each upward crossing to its left adds two clockwise turns, and each downward one removes two.

              | Position of $-1/K$ | $N$ |
              |---|---|
              | left of $-@{a}$ | 0 |
              | $-@{a}$ to $-@{b}$ | 2 |
              | $-@{b}$ to $-@{c}$ | 0 |
              | $-@{c}$ to 0 | 2 |
          - title: Place each gain in the table
            text: |
              In rising order, the gains put the point at $@{-1 / low}$, $@{-1 / bad}$, $@{-1 / mid}$ and $@{-1 / high}$. Only $@{-1 / bad}$ is encircled, so $K = @{bad}$ gives two unstable poles.
        takeaway: A conditionally stable loop can be made unstable by lowering its gain.
