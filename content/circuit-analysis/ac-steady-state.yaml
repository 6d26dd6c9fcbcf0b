skills:
  - Move between sinusoids and phasors, and compare phases
  - Find a network's impedance at a given frequency
  - Solve an AC circuit for a phasor voltage or current
  - Carry voltage, current and impedance through an ideal transformer
  - Recognize a passive filter and find its cutoff frequency
  - Find resonant frequency, quality factor and bandwidth
lessons:
  - id: phasors-impedance
    title: Phasors and Impedance
    cards:
      - title: A sinusoid as one complex number
        text: |
          At a known frequency, a sinusoid is just an amplitude and a phase. Its **phasor** records both, measured from a cosine.
          $$V_m\cos(\omega t + \phi) \;\leftrightarrow\; V_m\angle\phi$$
          A sine is a cosine delayed by 90°, and a minus sign is a turn of 180°. So $3\sin(\omega t + 10^\circ)$ has the phasor $3\angle{-80^\circ}$.

          To add sinusoids of one frequency, add their phasors in rectangular form, $V_m\cos\phi + jV_m\sin\phi$.
      - title: Leading and lagging
        text: |
          The wave that peaks **earlier** leads, and has the larger phase angle. One period $T$ is 360°, so a shift in time is a phase difference of
          $$\Delta\phi = 360^\circ \times \frac{\Delta t}{T}$$
          Here the period is 8 ms and wave B peaks 2 ms after wave A. So B **lags** A by a quarter of a cycle, or 90°.
        figures:
          - alt: Wave A peaks at 2 ms and 10 ms. Wave B peaks at 4 ms and 12 ms.
            plot: |
              x 0..14 "t (ms)" step=2
              y -1.2..1.2 "Signal" bare
              axes height=110 legend
              fn cos(pi*(x - 2)/4) "A"
              fn cos(pi*(x - 4)/4) "B" dashed
      - title: Impedance is Ohm's law for phasors
        text: |
          The ratio $Z = \mathbf{V}/\mathbf{I}$ is a complex number of ohms, $R + jX$. A resistor is just $R$. An inductor has a positive **reactance** $X$, and a capacitor a negative one.
          $$Z_L = j\omega L \qquad Z_C = -\frac{j}{\omega C}$$
          Impedances combine in series and parallel just as resistances do. To divide by a complex number, multiply top and bottom by its conjugate. For 2 Ω in parallel with $j2$ Ω,
          $$\frac{j4}{2 + j2} = \frac{j4(2 - j2)}{8} = 1 + j$$
    problems:
      - id: sine-to-phasor
        title: The phasor of a negative sine
        skill: 1
        variants:
          - {A: 12, w: 500, p: 30}
          - {A: 8, w: 377, p: 20}
          - {A: 25, w: 100, p: 65}
        prompt: |
          Using peak amplitudes and a cosine reference, what is the phasor of this voltage?
          $$v = -@{A}\sin(@{w}t + @{p}^\circ)\ \text{V}$$
        choice:
          show: '$@{A}\angle{@{it}^\circ}$ V'
          right: {value: p + 90}
          wrong:
            - value: p - 90
              why: That converts the sine but drops the minus sign, which is worth 180°.
            - value: p - 180
              why: That deals with the minus sign but treats the sine as a cosine.
            - value: p
              why: That copies the angle as written, which works only for a positive cosine.
        verify: sameFn(f(x) = A * cos(x + answer * pi / 180), g(x) = -A * sin(x + p * pi / 180))
        steps:
          - title: Rewrite the sine as a cosine
            text: |
              A sine peaks a quarter cycle after a cosine, so subtract 90° from the angle.
              $$v = -@{A}\cos(@{w}t - @{90 - p}^\circ)$$
          - title: Absorb the minus sign
            text: |
              An amplitude must be positive. Flipping a sinusoid shifts it by half a cycle, so add 180°.
              $$v = @{A}\cos(@{w}t + @{p + 90}^\circ)$$
          - title: Keep the amplitude and the angle
            text: |
              The @{w} rad/s is common to the whole circuit, so the phasor leaves it out.
              $$\mathbf{V} = @{A}\angle{@{p + 90}^\circ}\ \text{V}$$
        takeaway: Turn a sinusoid into a positive cosine before reading off its phasor.
      - id: phase-from-trace
        title: Phase from two traces
        skill: 1
        variants:
          - {T: 12, tv: 2, ti: 4}
          - {T: 16, tv: 4, ti: 2}
          - {T: 10, tv: 4, ti: 6}
        let:
          p: 360 * (tv - ti) / T
        prompt: |
          The graph shows a voltage $v$ and a current $i$ of the same frequency. Their positive peaks lie on grid lines. How does the current's phase compare with the voltage's?
        figures:
          - alt: The voltage peaks at @{tv} ms and @{tv + T} ms. The current peaks at @{ti} ms and @{ti + T} ms.
            plot: |
              x 0..22 "t (ms)" step=2
              y -1.2..1.2 "Signal" bare
              axes legend
              fn cos(2*pi*(x - @{tv})/@{T}) "v"
              fn 0.6*cos(2*pi*(x - @{ti})/@{T}) "i" dashed
        choice:
          show: 'It @{it > 0 ? "leads" : "lags"} by @{abs(it)}°'
          right: {value: p}
          wrong:
            - value: -p
              why: That reads the wave farther to the right as being ahead. Farther right means later.
            - value: p / 2
              why: That counts the time from one peak to the next as 180°. It is a full 360°.
            - value: -p / 2
              why: That counts a period as 180°, and also takes the later peak to be the leading one.
        verify: sameFn(f(x) = cos(2 * pi * (x - tv) / T + answer * pi / 180), g(x) = cos(2 * pi * (x - ti) / T))
        steps:
          - title: Measure one full cycle
            text: |
              The voltage peaks at @{tv} ms and again at @{tv + T} ms, so 360° takes @{T} ms.
          - title: Compare neighboring peaks of the two waves
            text: |
              The current peaks at @{ti} ms. That is @{abs(ti - tv)} ms @{p > 0 ? "before the voltage, so the current leads" : "after the voltage, so the current lags"}.
          - title: Turn the shift into an angle
            text: |
              The angle is the same fraction of 360° as the shift is of the period.
              $$360^\circ \times \frac{@{abs(ti - tv)}}{@{T}} = @{abs(p)}^\circ$$
        takeaway: On a time graph, the leading wave is the one whose nearest peak is to the left.
      - id: adding-sinusoids
        title: Two currents that merge
        skill: 1
        kind: chain
        variants:
          - {A: 8, B: 5, p: 30}
          - {A: 6, B: 10, p: 60}
          - {A: 3, B: 4, p: 20}
        let:
          X: A + B * cosd(p - 90)
          Y: B * sind(p - 90)
        prompt: |
          Two currents flow into a node, and a third wire carries their sum away.
          $$\begin{aligned} i_1 &= @{A}\cos(\omega t)\ \text{A} \\ i_2 &= @{B}\sin(\omega t + @{p}^\circ)\ \text{A} \end{aligned}$$
          What is the amplitude of the current in the third wire?
        number:
          answer: sqrt(X^2 + Y^2)
          significant: 3
          unit: A
          slips:
            - value: A + B
              why: That adds the amplitudes, but the two currents do not peak at the same moment.
            - value: abs(A + polar(B, p))
              why: That gives $i_2$ an angle of @{p}°, although it is a sine and $i_1$ is a cosine.
        verify: f(x) = A * cos(x) + B * sin(x + p * pi / 180); near(answer, f(argmax(f, 0, 2 * pi)))
        steps:
          - title: Put both currents on a cosine reference
            text: |
              Changing the sine to a cosine takes 90° from its angle.
              $$\mathbf{I}_1 = @{A}\angle{0^\circ} \qquad \mathbf{I}_2 = @{B}\angle{@{p - 90}^\circ}$$
          - title: Add them in rectangular form
            text: |
              The cosine and sine of $@{p - 90}^\circ$ split $\mathbf{I}_2$ into parts, and $\mathbf{I}_1$ adds only to the real one.
              $$\begin{aligned} \mathbf{I} &= @{A} + (@{fix(X - A, 3)} - j@{fix(-Y, 3)}) \\ &= @{fix(X, 3)} - j@{fix(-Y, 3)} \end{aligned}$$
          - title: Take the length of the sum
            text: |
              A phasor's magnitude is its sinusoid's amplitude.
              $$\sqrt{@{fix(X, 3)}^2 + @{fix(-Y, 3)}^2} \approx @{sig(sqrt(X^2 + Y^2), 3)}\ \text{A}$$
        takeaway: KCL holds for phasors, not for amplitudes.
      - id: network-impedance
        title: Impedance of three parts
        skill: 2
        kind: chain
        variants:
          - {w: 1000, L: 15, R: 10, C: 50}
          - {w: 2000, L: 4, R: 50, C: 20}
          - {w: 500, L: 60, R: 40, C: 100}
        let:
          XL: w * L / 1000
          XC: 1e6 / (w * C)
          D: R^2 + XC^2
          a: R * XC^2 / D
          b: R^2 * XC / D
        prompt: |
          What is the impedance between a and b at $\omega = @{w}$ rad/s?
        figures:
          - alt: From terminal a, a @{L} mH inductor leads to a @{R} Ω resistor and a @{C} μF capacitor, both of which return to terminal b.
            circuit: |
              terminal 0,0 a
              L 0,0 1,0 @{L} mH
              R 1,0 1,1 @{R} Ω
              wire 1,0 2,0
              C 2,0 2,1 @{C} μF
              wire 0,1 2,1
              terminal 0,1 b
        choice:
          show: '$(@{rect(it, "j")})\ \Omega$'
          right: {value: a + (XL - b) * 1i}
          wrong:
            - value: a + (XL + b) * 1i
              why: That gives the capacitor a positive reactance. Its impedance is $-j@{XC}\ \Omega$.
            - value: R + (XL - XC) * 1i
              why: That adds all three as if in series, but the resistor and capacitor share both nodes.
            - value: a - (XL + b) * 1i
              why: That gives the inductor the same sign as the capacitor. Their reactances oppose.
        verify: near(answer, circuit([["I",0,1,1], ["Z",1,2,1i * w * L / 1000], ["R",2,0,R], ["Z",2,0,1e6 / (1i * w * C)]]).v[1])
        steps:
          - title: Turn the inductor and capacitor into impedances
            text: |
              Each depends on the frequency, with henries and farads as the units.
              $$Z_L = j(@{w})(@{L / 1000}) = j@{XL}\ \Omega$$
              $$\begin{aligned} Z_C &= \frac{-j}{@{w} \times @{C} \times 10^{-6}} \\ &= -j@{XC}\ \Omega \end{aligned}$$
          - title: Combine the parallel pair
            text: |
              Take product over sum, then multiply top and bottom by the conjugate to make the denominator real.
              $$\begin{aligned} Z_p &= \frac{-j@{R * XC}}{@{R} - j@{XC}} \\ &= \frac{-j@{R * XC}(@{R} + j@{XC})}{@{D}} \\ &= (@{a} - j@{b})\ \Omega \end{aligned}$$
          - title: Add the series inductor
            text: |
              It changes only the imaginary part.
              $$\begin{aligned} Z &= @{a} - j@{b} + j@{XL} \\ &= (@{rect(a + (XL - b) * 1i, "j")})\ \Omega \end{aligned}$$
        takeaway: Convert every part to an impedance, and the series and parallel rules for resistors apply unchanged.
      - id: two-part-box
        title: What is inside the box
        skill: 2
        kind: chain
        variants:
          - {V: 50, I: 2, w: 1000, pv: 10, pc: 70}
          - {V: 120, I: 3, w: 500, pv: 25, pc: 45}
          - {V: 24, I: 0.5, w: 2000, pv: 15, pc: 50}
        let:
          Z: V / I
          th: pv - pc
          X: -Z * sind(th)
        prompt: |
          A box holds a resistor in series with a capacitor. Its voltage, and the current into its + terminal, are
          $$\begin{aligned} v &= @{V}\cos(@{w}t + @{pv}^\circ)\ \text{V} \\ i &= @{I}\cos(@{w}t + @{pc}^\circ)\ \text{A} \end{aligned}$$
          with $t$ in seconds. What is the capacitance?
        number:
          answer: 1e6 / (w * X)
          significant: 3
          unit: μF
          slips:
            - value: 1e6 / (w * Z)
              why: That treats the whole @{Z} Ω as reactance. Part of the impedance is the resistor.
            - value: 1e6 / (w * Z * cosd(th))
              why: That uses the real part of the impedance, which is the resistance.
        verify: abs(im((polar(V, pv) - polar(I, pc) * 1e6 / (1i * w * answer)) * polar(1, -pc))) < 1e-6
        steps:
          - title: Divide the voltage phasor by the current phasor
            text: |
              Magnitudes divide and angles subtract.
              $$Z = \frac{@{V}\angle{@{pv}^\circ}}{@{I}\angle{@{pc}^\circ}} = @{Z}\angle{@{th}^\circ}\ \Omega$$
          - title: Separate out the reactance
            text: |
              In series, the real part is the resistor and the imaginary part is the capacitor.
              $$X = @{Z}\sin(@{th}^\circ) \approx @{sig(-X, 4)}\ \Omega$$
          - title: Convert the reactance to a capacitance
            text: |
              A capacitor has $X = -1/(\omega C)$, and the waveforms show that $\omega = @{w}$ rad/s.
              $$C = \frac{1}{@{w} \times @{sig(X, 4)}}\ \text{F} \approx @{sig(1e6 / (w * X), 3)}\ \mu\text{F}$$
        takeaway: The rectangular form of an impedance is its series model, with the resistor as the real part.
  - id: ac-circuits-transformers
    title: AC Circuits and Transformers
    cards:
      - title: Every DC method still works
        text: |
          With phasors and impedances, you can use Ohm's law, dividers, nodal analysis and mesh analysis unchanged. Add in rectangular form. In polar form, a product multiplies the magnitudes and adds the angles, and a quotient divides the magnitudes and subtracts the angles.

          This loop has $Z = 5 - j12$, which is $13\angle{-67.4^\circ}$ ohms, so
          $$\mathbf{I} = \frac{26\angle{0^\circ}}{13\angle{-67.4^\circ}} = 2\angle{67.4^\circ}\ \text{A}$$
          The current leads the voltage here. In an inductive circuit it lags.
        figures:
          - alt: A source of 26 V at 0° drives 5 Ω in series with a capacitor of −j12 Ω.
            circuit: |
              AC 0,1 0,0 26∠0° V
              R 0,0 1.5,0 5 Ω
              C 1.5,0 1.5,1 −j12 Ω
              wire 0,1 1.5,1
              mesh 0.75,0.55 I
      - title: Magnitudes do not simply add
        text: |
          A resistor's voltage is in phase with its current. An inductor's voltage is 90° ahead of its current, and a capacitor's is 90° behind.

          So 2 A through 5 Ω and $-j12$ Ω makes 10 V and 24 V at right angles, and the total is not 34 V but
          $$\sqrt{10^2 + 24^2} = 26\ \text{V}$$
          An AC meter shows only a magnitude, so restore the angles before using KVL or KCL.
      - title: The ideal transformer
        text: |
          With a turns ratio $n = N_2/N_1$, the secondary has $n$ times the voltage. No power is lost, so it has $1/n$ times the current.
          $$\mathbf{V}_2 = n\mathbf{V}_1 \qquad \mathbf{I}_2 = \frac{\mathbf{I}_1}{n}$$
          The dotted ends are positive together. Seen from the primary, a load is **reflected** as
          $$Z_\text{in} = \frac{Z_L}{n^2}$$
          Here the source sees $72/9 = 8\ \Omega$, so it delivers 3 A, and the load carries 1 A.
        figures:
          - alt: A 24 V AC source drives the primary of a 1 to 3 transformer, whose secondary feeds 72 Ω.
            circuit: |
              AC 0,1 0,0 24 V
              wire 0,0 0.75,0
              wire 0,1 0.75,1
              transformer 0.75,0 1:3
              wire 1.75,0 2.25,0
              wire 1.75,1 2.25,1
              R 2.25,0 2.25,1 72 Ω
    problems:
      - id: series-rl-current
        title: Steady current in a coil
        skill: 3
        variants:
          - {V: 100, p: 20, w: 1000, R: 30, L: 40}
          - {V: 39, p: 10, w: 500, R: 12, L: 10}
          - {V: 68, p: 45, w: 200, R: 8, L: 75}
        let:
          X: w * L / 1000
          Z: sqrt(R^2 + X^2)
          th: atand(X / R)
        prompt: |
          The source is $v_s = @{V}\cos(@{w}t + @{p}^\circ)$ V. What is the phasor of the steady clockwise current, as a peak amplitude on a cosine reference?
        figures:
          - alt: A source vs, + at the top, drives @{R} Ω in series with @{L} mH.
            circuit: |
              V 0,1 0,0 v_s
              R 0,0 1.5,0 @{R} Ω
              L 1.5,0 1.5,1 @{L} mH
              wire 0,1 1.5,1
        choice:
          show: '$@{phasor(it, 3)}$ A'
          right: {value: 'polar(V / Z, p - th)'}
          wrong:
            - value: polar(V / Z, p + th)
              why: That adds the impedance's angle. Dividing subtracts it, so that the current lags.
            - value: polar(V / (R + X), p - th)
              why: That adds @{R} Ω and @{X} Ω as plain numbers. They are at right angles.
            - value: polar(V / Z, -th)
              why: That measures the lag from 0°, but the source itself is at @{p}°.
        verify: cur(x) = abs(answer) * cos(x + arg(answer)); ok(x) = near(R * cur(x) + L / 1000 * w * slope(cur, x), V * cos(x + p * pi / 180), 1e-4); ok(0) and ok(2)
        steps:
          - title: Write the loop's impedance
            text: |
              The inductor's reactance is $\omega L = @{w} \times @{L / 1000} = @{X}\ \Omega$, in series with the resistor.
              $$Z = (@{R} + j@{X})\ \Omega$$
          - title: Put it in polar form
            text: |
              Division is easiest with a magnitude and an angle.
              $$|Z| = \sqrt{@{R}^2 + @{X}^2} = @{Z}\ \Omega$$
              $$\theta = \arctan(@{X}/@{R}) \approx @{fix(th, 1)}^\circ$$
          - title: Divide the source phasor by it
            text: |
              The angles subtract, so the current lags the source by @{fix(th, 1)}°.
              $$\begin{aligned} \mathbf{I} &= \frac{@{V}\angle{@{p}^\circ}}{@{Z}\angle{@{fix(th, 1)}^\circ}} \\ &= @{phasor(polar(V / Z, p - th), 3)}\ \text{A} \end{aligned}$$
        takeaway: The current's angle is the source's angle minus the angle of the impedance.
      - id: primary-current
        title: Current drawn by a transformer
        skill: 4
        variants:
          - {V: 120, N1: 600, N2: 60, R: 4}
          - {V: 240, N1: 1000, N2: 200, R: 6}
          - {V: 12, N1: 50, N2: 400, R: 320}
        let:
          n: N2 / N1
          I2: n * V / R
        prompt: |
          An ideal transformer has @{N1} turns on its primary and @{N2} on its secondary. The primary is connected to @{V} V rms, and the secondary feeds a @{R} Ω resistor. What rms current flows in the **primary**?
        number:
          answer: n * I2
          unit: A
          slips:
            - value: I2
              why: That is the current in the secondary.
            - value: I2 / n
              why: That scales the current the same way as the voltage. The winding with more turns carries less current.
        verify: near(V * answer, (V / N1 * N2)^2 / R)
        steps:
          - title: Carry the voltage to the secondary
            text: |
              Every turn on the core has the same voltage.
              $$V_2 = @{V} \times \frac{@{N2}}{@{N1}} = @{n * V}\ \text{V}$$
          - title: Let the load set the secondary current
            text: |
              The resistor has the whole secondary voltage across it.
              $$I_2 = \frac{@{n * V}}{@{R}} = @{I2}\ \text{A}$$
          - title: Carry the current back to the primary
            text: |
              Turns times current is the same for both windings.
              $$I_1 = @{I2} \times \frac{@{N2}}{@{N1}} = @{n * I2}\ \text{A}$$
              Each side then handles @{n * V * I2} W, as a lossless transformer must.
        takeaway: The source sets a transformer's voltages, and the load sets its currents.
      - id: three-voltmeters
        title: Three voltmeter readings
        skill: 3
        variants:
          - {VR: 30, VL: 90, VC: 50}
          - {VR: 24, VL: 20, VC: 30}
          - {VR: 8, VL: 40, VC: 25}
        let:
          d: VL - VC
          V: sqrt(VR^2 + d^2)
        prompt: |
          A sinusoidal source drives a resistor, an ideal inductor and a capacitor in series. An AC voltmeter reads @{VR} V across the resistor, @{VL} V across the inductor and @{VC} V across the capacitor. What does it read across the source?
        choice:
          show: '@{fix(it, 0)} V'
          right: {value: V}
          wrong:
            - value: VR + VL + VC
              why: That adds the readings as if all three voltages peaked together.
            - value: sqrt(VR^2 + VL^2 + VC^2)
              why: That puts all three at right angles. The inductor's and capacitor's voltages are opposite, so they subtract.
            - value: VR + abs(d)
              why: That cancels the two reactive voltages, but adds what is left in line with the resistor's. They are 90° apart.
        verify: f(x) = VR * cos(x) - VL * sin(x) + VC * sin(x); near(answer, f(argmax(f, -pi, pi)))
        steps:
          - title: Give each reading an angle
            text: |
              Take the shared current as 0°. The resistor's voltage is then $@{VR}$, the inductor's is $j@{VL}$ and the capacitor's is $-j@{VC}$ volts.
          - title: Apply KVL to the phasors
            text: |
              The two reactive voltages point in opposite directions, so they partly cancel.
              $$@{VR} + j@{VL} - j@{VC} = @{rect(VR + d * 1i, "j")}$$
          - title: Take the magnitude that the meter shows
            text: |
              The two remaining parts are at right angles.
              $$\sqrt{@{VR}^2 + @{abs(d)}^2} = @{V}\ \text{V}$$
        takeaway: In a series AC circuit, the voltage across one reactive part can exceed the source's, because the other cancels it.
      - id: ac-node-voltage
        title: Output of an AC ladder
        skill: 3
        kind: chain
        variants:
          - {V: 20, R1: 10, XL: 5, XC: 8, R2: 6}
          - {V: 30, R1: 5, XL: 2, XC: 3, R2: 4}
          - {V: 12, R1: 4, XL: 5, XC: 4, R2: 8}
        let:
          Zb: R2 - XC * 1i
          Yb: 1 / Zb
          Y: 1 / R1 - 1i / XL + Yb
          Va: V / R1 / abs(Y)
          Vo: Va * R2 / abs(Zb)
        prompt: |
          The impedances are marked at the source's frequency. Find the magnitude of the phasor voltage across the @{R2} Ω resistor.
        figures:
          - alt: A source of @{V} V at 0° feeds node a through @{R1} Ω. From a, an inductor of j@{XL} Ω returns to the source, and so does a capacitor of −j@{XC} Ω in series with @{R2} Ω.
            circuit: |
              AC 0,1 0,0 @{V}∠0° V
              R 0,0 1,0 @{R1} Ω
              label 1,0 a [above]
              L 1,0 1,1 j@{XL} Ω [right]
              C 1,0 2,0 −j@{XC} Ω
              R 2,0 2,1 @{R2} Ω
              wire 0,1 2,1
        number:
          answer: Vo
          significant: 3
          unit: V
          slips:
            - value: Va
              why: That is the voltage at a, which the capacitor and the output resistor share.
            - value: Va * R2 / (R2 + XC)
              why: That adds @{R2} Ω and @{XC} Ω as plain numbers in the last divider.
            - value: V * XL / abs(R1 + XL * 1i) * R2 / abs(Zb)
              why: That finds the voltage at a from the left divider alone, as if the right branch drew no current.
        verify: near(answer, abs(circuit([["V",1,0,V], ["R",1,2,R1], ["Z",2,0,XL * 1i], ["Z",2,3,-XC * 1i], ["R",3,0,R2]]).v[3]))
        steps:
          - title: Write KCL at node a
            text: |
              With the bottom wire as ground, three currents leave the node. The right branch is one series impedance.
              $$\frac{\mathbf{V}_a - @{V}}{@{R1}} + \frac{\mathbf{V}_a}{j@{XL}} + \frac{\mathbf{V}_a}{@{R2} - j@{XC}} = 0$$
          - title: Collect the coefficient of the node voltage
            text: |
              It is the sum $Y$ of the three reciprocals. Multiplying by the conjugate turns the last into $(@{R2} + j@{XC})/@{R2^2 + XC^2}$.
              $$\begin{aligned} Y &= @{1 / R1} - j@{1 / XL} + @{re(Yb)} + j@{im(Yb)} \\ &= @{re(Y)} - j@{-im(Y)} \end{aligned}$$
              Its magnitude is @{sig(abs(Y), 4)} S.
          - title: Solve for the size of the node voltage
            text: |
              The equation now reads $Y\mathbf{V}_a = @{V / R1}$ A, and magnitudes divide.
              $$|\mathbf{V}_a| = \frac{@{V / R1}}{@{sig(abs(Y), 4)}} \approx @{sig(Va, 4)}\ \text{V}$$
          - title: Divide it along the right branch
            text: |
              The resistor's share is its resistance over the magnitude of the branch's impedance.
              $$\frac{@{sig(Va, 4)} \times @{R2}}{\sqrt{@{R2}^2 + @{XC}^2}} \approx @{sig(Vo, 3)}\ \text{V}$$
        takeaway: Keep complex values through every sum, and switch to magnitudes only when just products and quotients remain.
      - id: reflected-load
        title: A load behind a transformer
        skill: 4
        kind: chain
        variants:
          - {V: 26, Rs: 3, n: 2, R: 36, X: 20}
          - {V: 20, Rs: 5, n: 5, R: 75, X: 150}
          - {V: 34, Rs: 9, n: 4, R: 96, X: 128}
        let:
          Rr: R / n^2
          Xr: X / n^2
          I1: V / sqrt((Rs + Rr)^2 + Xr^2)
        prompt: |
          The transformer is ideal, and the source is @{V} V rms. What is the rms voltage across the @{R} Ω resistor?
        figures:
          - alt: A @{V} V source and @{Rs} Ω drive the primary of a 1 to @{n} step-up transformer. Its secondary feeds an inductor of j@{X} Ω in series with @{R} Ω.
            circuit: |
              AC 0,1 0,0 @{V} V [right]
              R 0,0 1,0 @{Rs} Ω
              wire 0,1 1,1
              transformer 1,0 1:@{n}
              L 2,0 3,0 j@{X} Ω
              R 3,0 3,1 @{R} Ω [left]
              wire 2,1 3,1
        number:
          answer: I1 / n * R
          unit: V
          slips:
            - value: n * V * R / sqrt(R^2 + X^2)
              why: That steps up the whole @{V} V. Some of it is lost across the @{Rs} Ω resistor before the primary.
            - value: I1 * R
              why: That sends the primary's current through the load. The secondary's is @{n} times smaller.
        verify: near(answer, abs(circuit([["V",1,0,V], ["R",1,2,Rs], ["VCVS",3,0,2,0,n], ["Z",3,4,X * 1i], ["R",4,0,R], ["CCCS",2,0,5,n]]).v[4]))
        steps:
          - title: Move the load to the primary side
            text: |
              The primary has less voltage and more current, each by a factor of @{n}, so divide the impedance by $@{n}^2$.
              $$\frac{@{R} + j@{X}}{@{n^2}} = (@{Rr} + j@{Xr})\ \Omega$$
          - title: Solve the primary loop
            text: |
              The @{Rs} Ω resistor adds to the real part, making @{Rs + Rr} Ω.
              $$I_1 = \frac{@{V}}{\sqrt{@{Rs + Rr}^2 + @{Xr}^2}} = @{I1}\ \text{A}$$
          - title: Return to the secondary side
            text: |
              The winding with more turns carries less current: $@{I1}/@{n} = @{I1 / n}$ A. This flows in the real resistor.
              $$V_R = (@{I1 / n})(@{R}) = @{I1 / n * R}\ \text{V}$$
        takeaway: Reflect the load to remove the transformer, solve one loop, and then carry the current back across.
  - id: filters-resonance
    title: Filters and Resonance
    cards:
      - title: Test the two extremes
        text: |
          At very low frequency a capacitor is open and an inductor is a short. At very high frequency they swap. Checking both extremes tells you whether a filter is **low-pass** or **high-pass**.

          At the **cutoff**, the output is $1/\sqrt2$ of its passband value. With one capacitor or inductor,
          $$f_c = \frac{1}{2\pi\tau}$$
          where $\tau$ is $RC$ or $L/R$, using the Thevenin resistance that the element sees. Here the capacitor blocks low frequencies, so this is a high-pass filter, with $\tau = 1$ ms and a cutoff of 159 Hz.
        figures:
          - alt: The input passes through a 1 μF capacitor to the output, which is taken across a 1 kΩ resistor.
            circuit: |
              AC 0,1 0,0 v_s
              C 0,0 1.5,0 1 μF
              R 1.5,0 1.5,1 1 kΩ [left]
              voltage 1.5,1 1.5,0 v_o [right]
              wire 0,1 1.5,1
      - title: Series resonance
        text: |
          At one frequency, the reactances of an inductor and a capacitor are equal and opposite.
          $$\omega_0 = 2\pi f_0 = \frac{1}{\sqrt{LC}}$$
          In series they then act together as a short, so only the resistor limits the current, which is at its greatest.

          An output that peaks there makes a **band-pass** filter. An output that vanishes there, but not at the extremes, makes a **band-stop** filter.
      - title: Bandwidth and quality factor
        text: |
          The current in a series RLC circuit is $1/\sqrt2$ of its peak at two **half-power frequencies**. Their difference is the **bandwidth**, and the resonance lies at their geometric mean.
          $$B = \omega_2 - \omega_1 = \frac{R}{L}$$
          $$\omega_0 = \sqrt{\omega_1\omega_2}$$
          The **quality factor** measures how sharp the peak is.
          $$Q = \frac{\omega_0}{B} = \frac{\omega_0 L}{R}$$
          With 2 Ω, 1 mH and 10 μF, the resonance is at 10,000 rad/s and the bandwidth is 2000 rad/s, so $Q = 5$.
    problems:
      - id: four-outputs
        title: One loop, four filters
        skill: 5
        prompt: |
          The input drives this series loop. Match each place to take the output with the kind of filter that results.
        figures:
          - alt: A source vs drives a resistor R, an inductor L and a capacitor C in series.
            circuit: |
              AC 0,1 0,0 v_s
              R 0,0 1,0 R
              L 1,0 2,0 L
              C 2,0 2,1 C
              wire 0,1 2,1
        match:
          - left: Across $C$
            right: Low-pass
            why: The capacitor takes the whole input at low frequency, and becomes a short at high frequency.
          - left: Across $L$
            right: High-pass
            why: The inductor is a short at low frequency, and takes the whole input at high frequency.
          - left: Across $R$
            right: Band-pass
            why: The resistor's voltage follows the current, which is blocked at both extremes and greatest at resonance.
          - left: Across $L$ and $C$ together
            right: Band-stop
            why: One of the two takes the whole input at each extreme, but at resonance their voltages cancel.
        steps:
          - title: Try a very low frequency
            text: |
              The capacitor is open, so no current flows and it has the whole input across it. The resistor and inductor have none.
          - title: Try a very high frequency
            text: |
              Now the inductor is the open circuit and takes the whole input, leaving none for the resistor or capacitor.
          - title: Try the resonant frequency
            text: |
              The two reactances cancel, so the pair has no net voltage and the resistor has it all. The resistor thus passes only a middle band, and the pair passes everything else.
        takeaway: Three checks, at very low, very high and resonant frequency, are enough to name these filters.
      - id: rl-filter
        title: Type and cutoff of a filter
        skill: 5
        variants:
          - {R: 200, L: 10}
          - {R: 470, L: 20}
          - {R: 600, L: 50}
        let:
          wc: R / L
          fc: wc / (2 * pi)
        prompt: |
          What kind of filter is this, and what is its cutoff frequency?
        figures:
          - alt: The input passes through a @{L} mH inductor to the output vo, which is taken across a @{R} Ω resistor.
            circuit: |
              AC 0,1 0,0 v_s
              L 0,0 1.5,0 @{L} mH
              R 1.5,0 1.5,1 @{R} Ω [left]
              voltage 1.5,1 1.5,0 v_o [right]
              wire 0,1 1.5,1
        choice:
          show: '@{it[1] == 1 ? "Low-pass" : "High-pass"}, @{sig(it[2], 3)} kHz'
          right: {value: '[1, fc]'}
          wrong:
            - value: '[0, fc]'
              why: That treats the inductor like a series capacitor. An inductor lets low frequencies through.
            - value: '[1, wc]'
              why: That quotes $R/L$, which is in radians per second. Hertz needs a division by $2\pi$.
            - value: '[0, wc]'
              why: That has the inductor blocking low frequencies, and also reads radians per second as hertz.
        verify: H(f) = abs(circuit([["V",1,0,1], ["Z",1,2,2i * pi * f * L], ["R",2,0,R]]).v[2]); near(H(answer[2])^2, 0.5) and round(H(0.001)) == answer[1]
        steps:
          - title: See what the inductor does at each extreme
            text: |
              At low frequency it is a short, so the output equals the input. At high frequency it blocks the current, and the output fades. This is a low-pass filter.
          - title: Find where the reactance equals the resistance
            text: |
              When $\omega L = R$, the loop's impedance has magnitude $\sqrt2\,R$, so the output is $1/\sqrt2$ of the input.
              $$\omega_c = \frac{@{R}}{@{L / 1000}} = @{commas(1000 * wc)}\ \text{rad/s}$$
          - title: Express the cutoff in hertz
            text: |
              One hertz is $2\pi$ rad/s.
              $$f_c = \frac{@{commas(1000 * wc)}}{2\pi}\ \text{Hz} \approx @{sig(fc, 3)}\ \text{kHz}$$
        takeaway: A first-order filter's cutoff is the frequency at which its reactance equals its resistance.
      - id: tuning-capacitor
        title: Tuning a radio
        skill: 6
        variants:
          - {f: 880, L: 240}
          - {f: 1200, L: 300}
          - {f: 620, L: 200}
        let:
          w: 2000 * pi * f
          X: w * L / 1e6
          C: 1e12 / (w * X)
        prompt: |
          An AM radio's tuner has a @{L} μH coil and a variable capacitor. What capacitance makes it resonate at @{f} kHz?
        number:
          answer: C
          significant: 3
          unit: pF
          slips:
            - value: C * 4 * pi^2
              why: That uses the frequency in hertz where radians per second are needed.
            - value: C * 2 * pi
              why: That squares the frequency but not the $2\pi$ that goes with it.
        verify: near(f, root(g(k) = im(2i * pi * k * L / 1000 + 1e9 / (2i * pi * k * answer)), 50, 3000))
        steps:
          - title: Change the station's frequency to radians per second
            text: |
              Reactances are written in terms of $\omega = 2\pi f$.
              $$\begin{aligned} \omega_0 &= 2\pi \times @{commas(1000 * f)} \\ &\approx @{sci(w, 4)}\ \text{rad/s} \end{aligned}$$
          - title: Find the coil's reactance there
            text: |
              In $\omega_0 L$, the million and the micro cancel.
              $$X_L = @{sig(w / 1e6, 4)} \times @{L} \approx @{sig(X, 4)}\ \Omega$$
          - title: Give the capacitor an equal reactance
            text: |
              Resonance needs $1/(\omega_0 C) = X_L$, so that the two cancel.
              $$\begin{aligned} C &= \frac{1}{(@{sci(w, 4)})(@{sig(X, 4)})}\ \text{F} \\ &\approx @{sig(C, 3)}\ \text{pF} \end{aligned}$$
        takeaway: At resonance the capacitor's reactance has the same size as the inductor's.
      - id: loaded-cutoff
        title: Cutoff with a load attached
        skill: 5
        kind: chain
        variants:
          - {R: 6, RL: 12, C: 50}
          - {R: 10, RL: 15, C: 100}
          - {R: 20, RL: 5, C: 220}
        let:
          P: parallel(R, RL)
          tau: P * C / 1e6
        prompt: |
          This low-pass filter feeds a @{RL} kΩ load. At what frequency does the load's voltage fall to $1/\sqrt2$ of its low-frequency value?
        figures:
          - alt: A source vs feeds, through @{R} kΩ, a @{C} nF capacitor with a @{RL} kΩ load across it.
            circuit: |
              AC 0,1 0,0 v_s
              R 0,0 1.375,0 @{R} kΩ
              C 1.375,0 1.375,1 @{C} nF [left]
              wire 1.375,0 2.125,0
              R 2.125,0 2.125,1 Load | @{RL} kΩ
              wire 0,1 2.125,1
        number:
          answer: 1 / (2 * pi * tau)
          significant: 3
          unit: Hz
          slips:
            - value: 1e6 / (2 * pi * R * C)
              why: That is the cutoff with no load. The load lowers the resistance that the capacitor sees.
            - value: 1e6 / (2 * pi * (R + RL) * C)
              why: That adds the resistors. Seen from the capacitor, they are in parallel.
        verify: H(f) = abs(circuit([["V",1,0,1], ["R",1,2,R], ["Z",2,0,1e6 / (2i * pi * f * C)], ["R",2,0,RL]]).v[2]); near(H(answer) * sqrt(2), RL / (R + RL))
        steps:
          - title: Replace everything but the capacitor by its Thevenin equivalent
            text: |
              The source and both resistors become a smaller source behind one resistor, which is a plain RC filter again.
              $$R_{Th} = @{R} \parallel @{RL} = @{P}\ \text{k}\Omega$$
          - title: Find that filter's time constant
            text: |
              The smaller source scales all frequencies alike, so only the resistance moves the cutoff.
              $$\tau = (@{P}\ \text{k}\Omega)(@{C}\ \text{nF}) = @{P * C}\ \mu\text{s}$$
          - title: Convert it to a cutoff frequency
            text: |
              The cutoff is where $\omega\tau = 1$.
              $$f_c = \frac{1}{2\pi \times @{tau}} \approx @{sig(1 / (2 * pi * tau), 3)}\ \text{Hz}$$
        takeaway: A resistive load on an RC low-pass filter lowers its gain and raises its cutoff.
      - id: resonant-rise
        title: Capacitor voltage at resonance
        skill: 6
        kind: chain
        variants:
          - {V: 5, R: 10, L: 40, C: 1}
          - {V: 12, R: 5, L: 25, C: 10}
          - {V: 2, R: 8, L: 20, C: 2}
        let:
          w: round(sqrt(1e9 / (L * C)), 6)
          X: w * L / 1000
        prompt: |
          A source with an amplitude of @{V} V drives @{R} Ω, @{L} mH and @{C} μF in series, at their resonant frequency. What is the amplitude of the voltage across the capacitor?
        number:
          answer: V * X / R
          unit: V
          slips:
            - value: '0'
              why: That is the voltage across the inductor and capacitor together. Each alone is large, and they cancel.
            - value: V
              why: That is the resistor's voltage. The capacitor's is not limited by the source.
            - value: X / R
              why: That is the quality factor, which still has to multiply the source's amplitude.
        verify: w0 = root(f(u) = u * L / 1000 - 1e6 / (u * C), 100, 20000); near(answer, abs(circuit([["V",1,0,V], ["R",1,2,R], ["Z",2,3,1i * w0 * L / 1000], ["Z",3,0,1e6 / (1i * w0 * C)]]).v[3]))
        steps:
          - title: Find the current at resonance
            text: |
              The two reactances cancel, so the source sees only the resistor.
              $$I = \frac{@{V}}{@{R}} = @{V / R}\ \text{A}$$
          - title: Find the capacitor's reactance there
            text: |
              The resonance is at $\omega_0 = 1/\sqrt{LC} = @{w}$ rad/s, where the capacitor's reactance has the same size as $\omega_0 L$.
              $$|X_C| = @{w} \times @{L / 1000} = @{X}\ \Omega$$
          - title: Multiply the current by the reactance
            text: |
              The whole loop current flows in the capacitor.
              $$V_C = (@{V / R})(@{X}) = @{V * X / R}\ \text{V}$$
              That is the source's amplitude times $Q = @{X}/@{R} = @{X / R}$.
        takeaway: At series resonance, the capacitor and the inductor each have Q times the source voltage.
      - id: band-pass-design
        title: Designing for two band edges
        skill: 6
        kind: chain
        variants:
          - {w1: 1000, w2: 4000, R: 150}
          - {w1: 4000, w2: 25000, R: 420}
          - {w1: 2000, w2: 8000, R: 300}
        let:
          B: w2 - w1
          L: R / B
          w: sqrt(w1 * w2)
        prompt: |
          A series RLC band-pass filter takes its output across a @{R} Ω resistor. Its half-power frequencies are to be @{w1} rad/s and @{w2} rad/s. What capacitance does it need?
        number:
          answer: 1e6 / (w^2 * L)
          unit: μF
          slips:
            - value: 1e6 / (((w1 + w2) / 2)^2 * L)
              why: That puts the resonance midway between the edges, which is close only for a narrow band. It lies at their geometric mean.
            - value: 2e6 / (w^2 * L)
              why: That takes the bandwidth as $R/(2L)$, which is the damping rate. The bandwidth is $R/L$.
        verify: H(u) = abs(R / (R + 1i * u * R / (w2 - w1) + 1e6 / (1i * u * answer)))^2; near(H(w1), 0.5) and near(H(w2), 0.5)
        steps:
          - title: Let the bandwidth choose the inductor
            text: |
              A series circuit's bandwidth is $R/L$, whatever the capacitor.
              $$L = \frac{@{R}}{@{w2} - @{w1}} = @{L}\ \text{H}$$
          - title: Locate the resonance between the edges
            text: |
              The edges lie the same **factor** above and below it.
              $$\begin{aligned} \omega_0 &= \sqrt{@{w1} \times @{w2}} \\ &= @{w}\ \text{rad/s} \end{aligned}$$
          - title: Tune the capacitor to that frequency
            text: |
              Rearranging $\omega_0^2 = 1/(LC)$ gives
              $$C = \frac{1}{@{w}^2 \times @{L}}\ \text{F} = @{1e6 / (w^2 * L)}\ \mu\text{F}$$
        takeaway: In a series band-pass filter, R and L set the width of the band, and C then sets its position.
