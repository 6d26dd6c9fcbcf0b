skills:
  - Move between peak and rms values
  - Find the reactance of a capacitor or an inductor
  - Find the impedance and phase angle of a series RLC circuit
  - Find the frequency at which an LC circuit resonates
  - Use the power factor to find average power
  - Find the voltages and currents of an ideal transformer
lessons:
  - id: rms-and-reactance
    title: RMS Values and Reactance
    cards:
      - title: The value that heats the same
        text: |
          An alternating current averages to zero, yet it still heats a resistor, because heating follows $I^2$. Its **root-mean-square** (rms) value is the steady current that would heat equally: square it, average over a cycle, and take the root.

          For a **sine wave** of peak $I_0$, the square averages to half of its peak, so
          $$I_\text{rms} = \frac{I_0}{\sqrt2}$$
          Voltages work the same way, and a 120 V rms outlet peaks at 170 V. A resistor's average power is $V_\text{rms}I_\text{rms}$. Other wave shapes have other factors.
        figures:
          - alt: A sine wave swings between plus and minus 170 V. A dashed line marks its rms value of 120 V.
            plot: |
              x 0..2 "t" bare
              y -200..200 "v (V)" ticks=-170,0,120,170
              axes height=150
              hline 120
              fn 170*sin(2*pi*x)
      - title: Reactance depends on frequency
        text: |
          Capacitors and inductors also limit an alternating current. Their **reactance** $X$, in ohms, is rms voltage over rms current, or peak over peak. With $\omega = 2\pi f$,
          $$X_L = \omega L \qquad X_C = \frac{1}{\omega C}$$
          An inductor fights rapid changes, so its reactance rises with frequency. A capacitor has less time to fill, so its reactance falls. Resistance does not change.

          At 1000 rad/s, 0.2 H has 200 Ω, and 20 μF has 50 Ω.
      - title: A quarter cycle out of step
        text: |
          A resistor's current and voltage peak together. A capacitor's voltage builds up only after current has flowed, so its **current leads** by a quarter cycle. An inductor's current builds up only after a voltage has been applied, so its **current lags** by a quarter cycle.

          On a graph against time, compare neighboring peaks. The curve that peaks earlier, farther to the left, is the one that leads.
    problems:
      - id: peak-current-of-heater
        title: Peak current in a heater
        skill: 1
        variants:
          - {P: 1500, V: 120}
          - {P: 1840, V: 230}
          - {P: 900, V: 120}
        let:
          I: P / V
        prompt: |
          A resistive heater draws an average of @{commas(P)} W from a sinusoidal @{V} V rms supply. What is the greatest instantaneous current in it?
        number:
          answer: I * sqrt(2)
          decimals: 1
          unit: A
          slips:
            - value: I
              why: That is the rms current. The peak is higher.
            - value: I / sqrt(2)
              why: That divides by $\sqrt2$, which goes from peak to rms.
            - value: 2 * I
              why: It is the power that peaks at twice its average. The current's factor is $\sqrt2$.
        verify: near(integrate(f(t) = (answer * sin(2 * pi * t))^2 * V^2 / P, 0, 1), P)
        steps:
          - title: Find the current that goes with average power
            text: |
              Average power in a resistor is the product of the rms values.
              $$I_\text{rms} = \frac{@{P}}{@{V}} = @{I}\ \text{A}$$
          - title: Go from rms to peak
            text: |
              A sine wave peaks at $\sqrt2$ times its rms value.
              $$I_0 = @{I}\sqrt2 \approx @{fix(I * sqrt(2), 1)}\ \text{A}$$
          - title: Check with the peak power
            text: |
              The voltage peaks at the same instant, at @{fix(V * sqrt(2), 0)} V. The power then reaches @{commas(2 * P)} W, and it swings evenly between that and zero, averaging @{commas(P)} W.
        takeaway: Average power goes with the rms current and voltage, and a sine wave's peak is 1.41 times its rms value.
      - id: frequency-tripled
        title: Three parts at a higher frequency
        skill: 2
        variants:
          - {I: 60, n: 3}
          - {I: 80, n: 4}
        prompt: |
          A resistor, an ideal inductor and a capacitor are each connected directly across one AC source, and each draws @{I} mA. The frequency is then multiplied by @{n} at the same voltage. Match each part to its new current.
        match:
          - left: Resistor
            right: '@{I} mA'
            why: Its resistance does not depend on frequency.
          - left: Inductor
            right: '@{I / n} mA'
            why: Its reactance is @{n} times as large, so it passes less.
          - left: Capacitor
            right: '@{I * n} mA'
            why: The same charge moves on and off its plates @{n} times as often.
        steps:
          - title: See how each part's ohms change
            text: |
              $R$ stays fixed. $X_L = \omega L$ is multiplied by @{n}, and $X_C = 1/(\omega C)$ is divided by @{n}.
          - title: Turn the inductor's change into a current
            text: |
              At a fixed voltage, current is inversely proportional to reactance.
              $$I_L = \frac{@{I}}{@{n}} = @{I / n}\ \text{mA}$$
          - title: Do the same for the capacitor
            text: |
              Its smaller reactance lets more through, while the resistor stays at @{I} mA.
              $$I_C = @{I} \times @{n} = @{I * n}\ \text{mA}$$
        takeaway: Raising the frequency chokes an inductor's current and frees a capacitor's.
      - id: capacitor-current
        title: Meter reading for a capacitor
        skill: 2
        kind: chain
        variants:
          - {V: 170, w: 377, C: 15}
          - {V: 325, w: 314, C: 8.0}
          - {V: 24, w: 2500, C: 22}
        let:
          X: 1e6 / (w * C)
          I: V / X
        prompt: |
          The voltage across a capacitor of @{C} μF is $v = @{V}\sin(@{w}t)$, in volts, with $t$ in seconds. What rms current flows in its leads?
        choice:
          show: '@{sig(it, 3)} A'
          right: {value: I / sqrt(2)}
          wrong:
            - value: I
              why: That is the peak current, since @{V} V is the peak voltage.
            - value: 2 * pi * I / sqrt(2)
              why: That takes @{w} as the frequency in hertz. The number multiplying $t$ is already $\omega$.
            - value: I / sqrt(2) / (2 * pi)
              why: That puts the frequency in hertz into $1/(\omega C)$, without its $2\pi$.
        verify: near(answer^2, integrate(f(u) = (C * 1e-6 * w * slope(g(s) = V * sin(s), u))^2, 0, 2 * pi) / (2 * pi), 1e-4)
        steps:
          - title: Read the two constants in the voltage
            text: |
              Comparing with $V_0\sin(\omega t)$ shows a peak of @{V} V and $\omega = @{w}$ rad/s.
          - title: Find the reactance
            text: |
              The angular frequency is given, so no factor of $2\pi$ is needed.
              $$\frac{1}{@{w}(@{C}\times10^{-6})} \approx @{sig(X, 4)}\ \Omega$$
          - title: Divide it into the rms voltage
            text: |
              An rms current needs an rms voltage, which is the peak over $\sqrt2$.
              $$I = \frac{@{V}}{\sqrt2 \times @{sig(X, 4)}} \approx @{sig(I / sqrt(2), 3)}\ \text{A}$$
        takeaway: In a sine formula, the number in front is the peak and the number multiplying time is the angular frequency.
      - id: rms-of-stepped-wave
        title: The rms value of a stepped current
        skill: 1
        variants:
          - {a: 8, b: 4, t: 1}
          - {a: 2, b: 8, t: 3}
          - {a: 4, b: 6, t: 3}
        let:
          M: (a^2 * t + b^2 * (4 - t)) / 4
        prompt: |
          The current shown repeats every 4 ms. What steady current would heat a resistor at the same average rate?
        figures:
          - alt: In each 4 ms cycle, the current is @{a} A for @{t} ms and then minus @{b} A for @{4 - t} ms.
            plot: |
              x 0..8 "t (ms)" step=1
              y -10..10 "I (A)" step=2
              axes height=190
              line 0,@{a} @{t},@{a} @{t},@{-b} 4,@{-b} 4,@{a} @{4 + t},@{a} @{4 + t},@{-b} 8,@{-b}
        number:
          answer: sqrt(M)
          decimals: 2
          unit: A
          slips:
            - value: max(a, b) / sqrt(2)
              why: Dividing the peak by $\sqrt2$ works for a sine wave, and this is not one.
            - value: (a * t + b * (4 - t)) / 4
              why: That averages the size of the current. Heating follows its square.
            - value: sqrt((a^2 + b^2) / 2)
              why: That weights the two levels equally, although they last for different times.
        verify: 'near(4 * answer^2, sumOf(f(k) = (k <= t ? a : -b)^2, 1, 4))'
        steps:
          - title: Find what sets the heating at each level
            text: |
              Power is $I^2R$, so direction does not matter. The two levels have squares of @{a^2} A² and @{b^2} A².
          - title: Average over one cycle
            text: |
              Weight each square by how long it lasts.
              $$\frac{@{a^2}(@{t}) + @{b^2}(@{4 - t})}{4} = @{M}\ \text{A}^2$$
          - title: Find the steady current with that square
            text: |
              This is the root of the mean of the square.
              $$I_\text{rms} = \sqrt{@{M}} \approx @{fix(sqrt(M), 2)}\ \text{A}$$
        takeaway: For any wave shape, square, average over time and then take the root.
      - id: mystery-component
        title: Identifying a part from its traces
        skill: 2
        kind: chain
        variants:
          - {V: 8, I: 4, T: 4, sg: 1}
          - {V: 6, I: 8, T: 2, sg: -1}
          - {V: 8, I: 6, T: 8, sg: 1}
        let:
          X: 1000 * V / I
          w: 2000 * pi / T
        prompt: |
          A sealed box holds one ideal capacitor or inductor. The graph shows the voltage across it, in volts, and the current through it, in milliamperes. The current is counted in the direction of the voltage drop. What is in the box?
        figures:
          - alt: 'Both curves have a period of @{T} ms. The voltage peaks at @{V} V. The current peaks at @{I} mA, a quarter cycle @{sg > 0 ? "before" : "after"} the voltage.'
            plot: |
              x 0..@{1.5 * T} "t (ms)" step=@{T / 2}
              y -10..10 "v (V), i (mA)" step=2
              axes height=200 legend
              fn @{V}*sin(2*pi*x/@{T}) "Voltage"
              fn @{sg * I}*cos(2*pi*x/@{T}) "Current" dashed
        choice:
          show: '@{it[1] > 0 ? "A capacitor" : "An inductor"} of @{sig(it[2], 2)} @{it[1] > 0 ? "μF" : "H"}'
          right: {value: 'sg > 0 ? [1, 1e6 / (w * X)] : [-1, X / w]'}
          wrong:
            - value: 'sg < 0 ? [1, 1e6 / (w * X)] : [-1, X / w]'
              why: That has the right reactance but the wrong timing. Current leads in a capacitor and lags in an inductor.
            - value: 'sg > 0 ? [1, 2e6 * pi / (w * X)] : [-1, 2 * pi * X / w]'
              why: That uses the frequency in hertz where the angular frequency is needed.
            - value: 'sg < 0 ? [1, 2e6 * pi / (w * X)] : [-1, 2 * pi * X / w]'
              why: That confuses leading with lagging, and also leaves the $2\pi$ out of the angular frequency.
        verify: 'answer[1] > 0 ? near(answer[2] * slope(f(t) = V * sin(2 * pi * t / T), 0), sg * I, 1e-4) : near(answer[2] * slope(g(t) = sg * I * cos(2 * pi * t / T), T / 4), V, 1e-4)'
        steps:
          - title: Compare the timing of the peaks
            text: |
              The voltage peaks at @{T / 4} ms. The nearest current peak is a quarter cycle @{sg > 0 ? "earlier, so the current leads and the part is a capacitor" : "later, so the current lags and the part is an inductor"}.
          - title: Get the reactance from the heights
            text: |
              It is peak voltage over peak current, although they occur at different times.
              $$X = \frac{@{V}}{@{I / 1000}} \approx @{fix(X, 0)}\ \Omega$$
          - title: Get the angular frequency from the period
            text: |
              One full cycle takes @{T} ms.
              $$\omega = \frac{2\pi}{@{T / 1000}} \approx @{fix(w, 0)}\ \text{rad/s}$$
          - title: Solve for the size of the part
            text: |
              A capacitor has $C = 1/(\omega X)$, and an inductor has $L = X/\omega$. Here that gives @{sg > 0 ? sig(1e6 / (w * X), 2) : sig(X / w, 2)} @{sg > 0 ? "μF" : "H"}.
        takeaway: The timing of current and voltage tells you the kind of part, and the ratio of their peaks gives its reactance.
  - id: impedance-and-resonance
    title: Impedance and Resonance
    cards:
      - title: Series voltages add as arrows
        text: |
          In series, all parts share one current. The resistor's voltage is in step with it, the inductor's is a quarter cycle ahead, and the capacitor's a quarter cycle behind. So the last two oppose each other, and what remains adds to the resistor's at right angles. Dividing by the current gives the **impedance**:
          $$Z = \sqrt{R^2 + (X_L - X_C)^2}$$
          Then $I = V/Z$. The current lags the source voltage by $\phi$, and leads if $\phi$ is negative:
          $$\tan\phi = \frac{X_L - X_C}{R}$$
        figures:
          - alt: A right triangle has base R, height X L minus X C, and hypotenuse Z at angle phi to the base.
            diagram: |
              arrow 0,0 4,0 "R" blue mid below
              arrow 4,0 4,2.6 "X_L − X_C" orange mid right
              arrow 0,0 4,2.6 "Z" green mid above
              angle 4,0 0,0 4,2.6 "φ"
              height 110
      - title: A natural frequency
        text: |
          Connect a charged capacitor to an inductor, and energy swings between the electric and magnetic fields. The inductor keeps the current going after the capacitor empties, just as inertia carries a pendulum past its lowest point. The frequency is
          $$f_0 = \frac{1}{2\pi\sqrt{LC}}$$
          A series circuit driven at this **resonant** frequency has $X_L = X_C$. The two cancel, so $Z = R$ and the current is at its greatest.
      - title: One circuit at two frequencies
        text: |
          Take 30 Ω, 0.1 H and 40 μF in series. At 1000 rad/s, $X_L$ is 100 Ω and $X_C$ is 25 Ω.
          $$Z = \sqrt{30^2 + 75^2} \approx 81\ \Omega$$
          The inductor dominates, so the current lags.

          At 500 rad/s, both reactances are 50 Ω. This is resonance, and $Z$ is just 30 Ω. The inductor and capacitor each still have a voltage $IX$, but the two are opposite at every instant.
    problems:
      - id: lc-cycle
        title: One swing of an LC circuit
        skill: 4
        prompt: |
          A capacitor with its top plate positive is connected across an ideal inductor. Order the events of the cycle that follows.
        figures:
          - alt: A capacitor and an inductor form a single loop.
            circuit: |
              C 0,0 0,1 C [left]
              wire 0,0 1.5,0
              L 1.5,0 1.5,1 L [right]
              wire 0,1 1.5,1
        order:
          - text: Current out of the top plate peaks
            why: The current grows for as long as the top plate is positive, and peaks as the capacitor empties.
          - text: The bottom plate is fully positive
            why: The inductor keeps that current going, which charges the capacitor the other way.
          - text: Current into the top plate peaks
            why: The reversed capacitor drives a reversed current, which peaks as it empties again.
          - text: The top plate regains its full charge
            why: The reversed current carries on until the starting state is restored.
        steps:
          - title: Ask how long the current keeps growing
            text: |
              The capacitor's voltage sets $L\,dI/dt$. So the current out of the top plate grows until that voltage is zero, a quarter of the way through the cycle.
          - title: Ask why it does not stop there
            text: |
              All the energy is now magnetic, and the inductor's current cannot jump. It flows on and piles charge on the bottom plate, until the energy is all electric again.
          - title: Repeat with the signs reversed
            text: |
              The second half mirrors the first. The current peaks in the other direction and restores the top plate, after a total time of $2\pi\sqrt{LC}$.
        takeaway: In an LC circuit, the current is greatest when the capacitor is empty.
      - id: tune-a-radio
        title: Tuning to a station
        skill: 4
        variants:
          - {L: 250, f: 800}
          - {L: 180, f: 1200}
          - {L: 330, f: 600}
        let:
          w: 2000 * pi * f
          X: w * L / 1e6
          C: 1e12 / (w * X)
        prompt: |
          A radio's tuning circuit has a coil of @{L} μH. What capacitance makes it resonate at @{f} kHz?
        number:
          answer: C
          decimals: 0
          unit: pF
          slips:
            - value: C * 4 * pi^2
              why: That uses the frequency in hertz as the angular frequency.
            - value: C * 2 * pi
              why: That squares the frequency but not the $2\pi$ that goes with it.
        verify: near(argmax(g(u) = 1 / abs(50 + 2e-3i * pi * u * L + 1e9 / (2i * pi * u * answer)), 50, 2000), f, 1e-3)
        steps:
          - title: Convert to angular frequency
            text: |
              Reactances use radians per second, and each cycle is $2\pi$ radians.
              $$\begin{aligned} \omega &= 2\pi(@{f}\times10^3) \\ &\approx @{sci(w, 4)}\ \text{rad/s} \end{aligned}$$
          - title: Find the coil's reactance there
            text: |
              The $10^6$ in $\omega$ cancels the micro in the inductance.
              $$X_L = @{sig(w / 1e6, 4)} \times @{L} \approx @{sig(X, 4)}\ \Omega$$
          - title: Give the capacitor the same reactance
            text: |
              Resonance needs $1/(\omega C) = X_L$.
              $$\begin{aligned} C &= \frac{1}{(@{sci(w, 4)})(@{sig(X, 4)})} \\ &\approx @{sci(C * 1e-12, 3)}\ \text{F} \end{aligned}$$
              That is @{fix(C, 0)} pF.
        takeaway: A circuit resonates at the frequency where its two reactances are equal.
      - id: series-rlc-current
        title: Current in a series RLC circuit
        skill: 3
        kind: chain
        variants:
          - {V: 120, f: 60, R: 40, L: 0.25, C: 50}
          - {V: 230, f: 50, R: 90, L: 0.20, C: 20}
          - {V: 36, f: 400, R: 25, L: 0.030, C: 10}
        let:
          w: 2 * pi * f
          XL: w * L
          XC: 1e6 / (w * C)
          Z: hypot(R, XL - XC)
        prompt: |
          The source supplies @{V} V rms at @{f} Hz. What is the rms current?
        figures:
          - alt: An AC source is in series with @{R} ohms, @{L} henries and @{C} microfarads.
            circuit: |
              AC 0,1 0,0 @{V} V
              R 0,0 1,0 @{R} Ω
              L 1,0 2,0 @{L} H
              C 2,0 2,1 @{C} μF
              wire 0,1 2,1
        number:
          answer: V / Z
          decimals: 2
          unit: A
          slips:
            - value: V / (R + XL + XC)
              why: That adds the three as if they were resistors, but their voltages peak at different times.
            - value: V / hypot(R, XL + XC)
              why: That adds the two reactances. Their voltages are opposite, so they subtract.
            - value: V / (R + abs(XL - XC))
              why: That adds the net reactance directly to the resistance. They combine at right angles.
        verify: s = 2i * pi * f; near(answer, abs(circuit([["V",1,0,V], ["R",1,2,R], ["Z",2,3,s*L], ["Z",3,0,1e6/(s*C)]]).i[2]))
        steps:
          - title: Express the inductor and capacitor in ohms
            text: |
              Here $\omega = 2\pi(@{f}) \approx @{sig(w, 4)}$ rad/s.
              $$X_L = @{sig(w, 4)} \times @{L} \approx @{fix(XL, 1)}\ \Omega$$
              $$X_C = \frac{10^6}{@{sig(w, 4)} \times @{C}} \approx @{fix(XC, 1)}\ \Omega$$
          - title: Combine them with the resistance
            text: |
              The reactances oppose, leaving about @{fix(abs(XL - XC), 1)} Ω at right angles to $R$.
              $$Z = \sqrt{@{R}^2 + @{fix(abs(XL - XC), 1)}^2} \approx @{fix(Z, 1)}\ \Omega$$
          - title: Apply the source voltage
            text: |
              An rms voltage over the impedance gives an rms current.
              $$I = \frac{@{V}}{@{fix(Z, 1)}} \approx @{fix(V / Z, 2)}\ \text{A}$$
        takeaway: Subtract the reactances, and then combine the result with the resistance as the sides of a right triangle.
      - id: phase-from-voltmeters
        title: Phase angle from three voltmeter readings
        skill: 3
        kind: chain
        variants:
          - {R: 40, L: 50, C: 20}
          - {R: 24, L: 15, C: 60}
          - {R: 60, L: 45, C: 70}
        let:
          p: atand((L - C) / R)
        prompt: |
          In a series RLC circuit, an AC voltmeter reads @{R} V across the resistor, @{L} V across the ideal inductor and @{C} V across the capacitor. How is the current timed relative to the source voltage?
        choice:
          show: 'It @{it > 0 ? "lags" : "leads"} by @{fix(abs(it), 0)}°'
          right: {value: p}
          wrong:
            - value: -p
              why: That is how the voltage is timed relative to the current. An inductor makes current lag, and a capacitor makes it lead.
            - value: sign(p) * 90 - p
              why: That measures the angle from the reactive voltage. The current is in step with the resistor's voltage.
            - value: atand((L + C) / R)
              why: That adds the capacitor's voltage to the inductor's, although they are opposite at every instant.
        verify: near(-answer, argmax(f(u) = R * cosd(u) + L * cosd(u + 90) + C * cosd(u - 90), -90, 90), 1e-3)
        steps:
          - title: Find a voltage that stands in for the current
            text: |
              The resistor's voltage is in step with the current, so take its @{R} V as the reference direction.
          - title: Combine the two reactive voltages
            text: |
              The inductor's is 90° ahead of the current and the capacitor's is 90° behind.
              $$@{L} - @{C} = @{L - C}\ \text{V}$$
          - title: Find the angle of the total
            text: |
              $$\tan\phi = \frac{@{L - C}}{@{R}} \approx @{fix((L - C) / R, 3)}$$
              The source voltage is @{fix(abs(p), 0)}° @{p > 0 ? "ahead of" : "behind"} the current, so the current @{p > 0 ? "lags" : "leads"}.
        takeaway: The larger of the two reactive voltages decides whether the current lags or leads.
      - id: capacitor-voltage-at-resonance
        title: Capacitor voltage when the current peaks
        skill: 4
        kind: chain
        variants:
          - {V: 6.0, R: 8.0, L: 40, C: 1.0}
          - {V: 10, R: 20, L: 50, C: 0.20}
          - {V: 3.0, R: 5.0, L: 25, C: 2.5}
        let:
          w: 1 / sqrt(L * C * 1e-9)
          X: w * L / 1000
          I: V / R
        prompt: |
          A source of @{V} V rms drives @{R} Ω, @{L} mH and @{C} μF in series. Its frequency is adjusted until the current is greatest. What **peak** voltage must the capacitor then withstand?
        number:
          answer: sqrt(2) * I * X
          decimals: 0
          unit: V
          slips:
            - value: I * X
              why: That is the capacitor's rms voltage. Its peak is $\sqrt2$ times as large.
            - value: sqrt(2) * V
              why: That is the source's peak. The capacitor can have far more, because the inductor's voltage cancels it.
            - value: '0'
              why: The capacitor's and inductor's voltages add to zero, but neither is zero alone.
        verify: u = root(f(s) = s * L / 1000 - 1e6 / (s * C), 100, 50000); near(answer / sqrt(2), abs(circuit([["V",1,0,V], ["R",1,2,R], ["Z",2,3,1e-3i*u*L], ["Z",3,0,-1e6i/(u*C)]]).v[3]), 1e-4)
        steps:
          - title: Find the condition for the greatest current
            text: |
              The impedance is least at resonance, where the reactances cancel and only $R$ is left.
              $$I = \frac{@{V}}{@{R}} = @{I}\ \text{A}$$
          - title: Find the frequency at which that happens
            text: |
              In SI units, $LC = @{sci(L * C * 1e-9, 3)}$.
              $$\omega = \frac{1}{\sqrt{LC}} = @{fix(w, 0)}\ \text{rad/s}$$
          - title: Find the capacitor's own reactance
            text: |
              It is canceled in the total, but it is still there.
              $$X_C = \frac{10^6}{@{fix(w, 0)} \times @{C}} = @{fix(X, 0)}\ \Omega$$
          - title: Find its peak voltage
            text: |
              The product $IX_C$ is an rms value, so multiply by $\sqrt2$.
              $$\sqrt2(@{I})(@{fix(X, 0)}) \approx @{fix(sqrt(2) * I * X, 0)}\ \text{V}$$
        takeaway: At resonance, the capacitor and inductor can each have many times the source's voltage.
  - id: power-and-transformers
    title: Power and Transformers
    cards:
      - title: Only resistance uses energy
        text: |
          Inductors and capacitors borrow energy and return it within each cycle, so all the average power goes to the resistance. With rms values,
          $$P = I^2R = VI\cos\phi$$
          The **power factor** $\cos\phi$ allows for the phase difference between voltage and current. In a series circuit it equals $R/Z$.

          A 100 V source drives 6 Ω of resistance and 8 Ω of reactance in series. Then $Z$ is 10 Ω and the current is 10 A, so
          $$P = 100 \times 10 \times 0.6 = 600\ \text{W}$$
      - title: Transformers trade voltage for current
        text: |
          Two coils on one core share a changing flux, so every turn has the same emf. An ideal transformer also passes on all its power, so the current changes the opposite way:
          $$\frac{V_s}{V_p} = \frac{N_s}{N_p} = \frac{I_p}{I_s}$$
          With 100 primary and 500 secondary turns, 20 V becomes 100 V. A load that takes 1 A then draws 5 A from the supply.

          Power lines use high voltage because the same power then needs less current, and their loss is $I^2R$.
        figures:
          - alt: A 20 volt source feeds a transformer whose secondary supplies a load at 100 volts.
            circuit: |
              AC 0,1 0,0 20 V
              wire 0,0 1,0
              wire 0,1 1,1
              transformer 1,0
              wire 2,0 2.75,0
              wire 2,1 2.75,1
              R 2.75,0 2.75,1 100 V
    problems:
      - id: doorbell-transformer
        title: Two sides of a small transformer
        skill: 6
        variants:
          - {V: 120, P: 600, S: 80, I: 1.5}
          - {V: 240, P: 1000, S: 50, I: 4.0}
          - {V: 120, P: 400, S: 80, I: 2.5}
        let:
          n: S / P
        prompt: |
          An ideal transformer has @{P} primary turns on a @{V} V supply. Its secondary, of @{S} turns, delivers @{I} A to a resistor. What are the **secondary voltage** and the **primary current**? All values are rms.
        choice:
          show: '@{commas(it[1])} V and @{sig(it[2], 2)} A'
          right: {value: '[V * n, I * n]'}
          wrong:
            - value: '[V * n, I / n]'
              why: That gives the high-voltage side the larger current, so far more power would go in than comes out.
            - value: '[V / n, I / n]'
              why: That has the turns ratio upside down. Fewer turns give less voltage.
            - value: '[V * n, I]'
              why: The windings are separate circuits. They share the same power, not the same current.
        verify: near(answer[1] / S, V / P) and near(V * answer[2], answer[1] * I)
        steps:
          - title: Find the voltage of one turn
            text: |
              The same changing flux passes through every turn of both coils.
              $$\frac{@{V}}{@{P}} = @{V / P}\ \text{V}$$
          - title: Add up the secondary's turns
            text: |
              They are in series, so their voltages add.
              $$V_s = @{S} \times @{V / P} = @{V * n}\ \text{V}$$
          - title: Balance the power
            text: |
              The resistor takes $@{V * n} \times @{I} = @{V * n * I}$ W, and the supply must provide just that.
              $$I_p = \frac{@{V * n * I}}{@{V}} = @{sig(I * n, 2)}\ \text{A}$$
        takeaway: The side of a transformer with more turns has more voltage and less current.
      - id: power-from-waveforms
        title: Average power from two sine waves
        skill: 5
        kind: chain
        variants:
          - {V: 170, I: 6.0, a: 20, b: 35}
          - {V: 325, I: 4.0, a: 10, b: 25}
          - {V: 50, I: 8.0, a: 45, b: 20}
        let:
          c: cosd(a + b)
        prompt: |
          A motor's voltage and current, in volts and amperes, are
          $$\begin{aligned} v &= @{V}\sin(\omega t + @{a}^\circ) \\ i &= @{I}\sin(\omega t - @{b}^\circ) \end{aligned}$$
          What average power does it draw?
        number:
          answer: V * I * c / 2
          decimals: 0
          unit: W
          slips:
            - value: V * I * c
              why: That multiplies the peak values. Average power needs the rms values.
            - value: V * I / 2
              why: That leaves out the power factor, as if voltage and current were in step.
            - value: V * I * cosd(a - b) / 2
              why: That subtracts the sizes of the angles. One is ahead of zero and the other behind, so the gap is their sum.
        verify: near(answer, integrate(f(u) = V * sind(u + a) * I * sind(u - b), 0, 360) / 360)
        steps:
          - title: Find how far apart the two waves are
            text: |
              Only the difference between their phases matters.
              $$\phi = @{a}^\circ - (-@{b}^\circ) = @{a + b}^\circ$$
          - title: Multiply the rms values
            text: |
              Each peak is divided by $\sqrt2$, so their product is halved.
              $$\frac{@{V} \times @{I}}{2} = @{V * I / 2}\ \text{V}\cdot\text{A}$$
          - title: Apply the power factor
            text: |
              For part of each cycle the motor returns energy, and the cosine allows for that.
              $$P = @{V * I / 2}\cos(@{a + b}^\circ) \approx @{fix(V * I * c / 2, 0)}\ \text{W}$$
        takeaway: Average power is half the product of the peaks, times the cosine of the phase difference.
      - id: line-loss-after-step-up
        title: Loss in a line after a step-up
        skill: 6
        kind: chain
        variants:
          - {P: 120, V: 600, n: 10, R: 8.0}
          - {P: 500, V: 800, n: 25, R: 12}
          - {P: 72, V: 480, n: 5, R: 3.0}
        let:
          U: V * n
          I: P * 1000 / U
          W: I^2 * R / 1000
        prompt: |
          A generator supplies @{P} kW at @{V} V rms, with a power factor of 1, to an ideal transformer. The secondary has @{n} times as many turns as the primary. It feeds a town through a line with a total resistance of @{R} Ω. How much power heats the line?
        number:
          answer: W
          decimals: 1
          unit: kW
          slips:
            - value: U^2 / R / 1000
              why: That puts the whole secondary voltage across the line's resistance. Nearly all of it is across the town.
            - value: W * n^2
              why: That uses the generator's current. The line carries the smaller secondary current.
            - value: W * n
              why: That reduces the loss by the turns ratio once. It follows the square of the current.
        verify: near(sqrt(answer * 1000 / R) * n * V, P * 1000)
        steps:
          - title: Find the voltage at the start of the line
            text: |
              Voltage follows the number of turns.
              $$V_s = @{n} \times @{V} = @{commas(U)}\ \text{V}$$
          - title: Find the current that carries the power
            text: |
              The ideal transformer passes on all @{P} kW.
              $$I = \frac{@{commas(P * 1000)}}{@{commas(U)}} = @{I}\ \text{A}$$
          - title: Find the heating from that current
            text: |
              The line has only a small part of the voltage across it, but it carries the whole current.
              $$I^2R = @{I}^2 \times @{R} = @{commas(W * 1000)}\ \text{W}$$
              That is @{fix(W, 1)} kW, or @{fix(100 * W / P, 1)}% of the power sent.
        takeaway: Stepping the voltage up by some factor cuts the line's loss by that factor squared.
      - id: coil-on-dc-and-ac
        title: One coil on two supplies
        skill: 5
        kind: chain
        variants:
          - {D: 12, J: 0.80, V: 120, I: 2.0}
          - {D: 6.0, J: 0.25, V: 120, I: 3.0}
          - {D: 9.0, J: 0.30, V: 230, I: 2.4}
        let:
          R: D / J
          Z: V / I
        prompt: |
          An air-cored coil draws a steady @{J} A from a @{D} V battery. On a @{V} V rms AC supply, it draws @{I} A rms. Its resistance is the same in both tests. What average power does it take from the AC supply?
        choice:
          show: '@{commas(it)} W'
          right: {value: I^2 * R}
          wrong:
            - value: V * I
              why: That takes the power factor as 1, but the coil's inductance puts its current out of step.
            - value: V^2 / R
              why: That puts the whole AC voltage across the resistance. The inductance has part of it.
            - value: I^2 * R / 2
              why: That halves the power as if @{I} A were a peak value. It is already rms.
        verify: X = root(f(s) = abs(V / (D / J + 1i * s)) - I, 0, 1000); near(answer, re(V * conj(V / (D / J + 1i * X))), 1e-5)
        steps:
          - title: Decide what the battery test measures
            text: |
              A steady current induces no emf, so only the resistance limits it.
              $$R = \frac{@{D}}{@{J}} = @{R}\ \Omega$$
          - title: Get the power factor from the other test
            text: |
              On AC, voltage over current is the impedance, $@{V}/@{I} \approx @{fix(Z, 1)}$ Ω.
              $$\cos\phi = \frac{@{R}}{@{fix(Z, 1)}} \approx @{fix(R / Z, 3)}$$
          - title: Find the average power
            text: |
              $$P = @{V}(@{I})(@{fix(R / Z, 3)}) \approx @{fix(I^2 * R, 0)}\ \text{W}$$
              This equals $I^2R$, as it must, since only the resistance turns energy into heat.
        takeaway: A DC test gives a coil's resistance, an AC test gives its impedance, and their ratio is the power factor.
      - id: capacitor-for-lamp
        title: Running a lamp through a capacitor
        skill: 5
        kind: chain
        variants:
          - {P: 60, U: 120, V: 230, f: 50}
          - {P: 24, U: 48, V: 120, f: 60}
          - {P: 90, U: 120, V: 208, f: 60}
        let:
          I: P / U
          W: sqrt(V^2 - U^2)
          X: W / I
          c: 1e6 * I / (2 * pi * f)
        prompt: |
          A resistive lamp is rated @{P} W at @{U} V. It is to run at that power from a @{V} V, @{f} Hz supply, with a capacitor in series. Both voltages are rms. What capacitance is needed?
        number:
          answer: c / W
          decimals: 1
          unit: μF
          slips:
            - value: c / (V - U)
              why: That subtracts the voltages directly, as for a series resistor. The capacitor's voltage is at right angles to the lamp's.
            - value: c / V
              why: That makes the capacitor's reactance the whole impedance, leaving out the lamp.
        verify: J = V / (U^2 / P + 1e6 / (2i * pi * f * answer)); near(re(V * conj(J)), P)
        steps:
          - title: Find the current that the lamp needs
            text: |
              At its rated power, it must have its rated voltage and current.
              $$I = \frac{@{P}}{@{U}} = @{I}\ \text{A}$$
          - title: Find the voltage on the capacitor
            text: |
              It is a quarter cycle out of step with the lamp's, so the supply is the hypotenuse.
              $$V_C = \sqrt{@{V}^2 - @{U}^2} \approx @{fix(W, 1)}\ \text{V}$$
          - title: Turn that into a capacitance
            text: |
              The reactance is $@{fix(W, 1)}/@{I} \approx @{fix(X, 0)}$ Ω, and $C = 1/(\omega X_C)$.
              $$C = \frac{10^6}{2\pi(@{f})(@{fix(X, 0)})} \approx @{fix(c / W, 1)}\ \mu\text{F}$$
          - title: Check the power drawn from the supply
            text: |
              The power factor is the lamp's share of the voltage. The capacitor wastes nothing.
              $$@{V} \times @{I} \times \frac{@{U}}{@{V}} = @{P}\ \text{W}$$
        takeaway: A series reactance limits current by lowering the power factor, without making heat.
