skills:
  - Find the low cutoff set by a coupling or bypass capacitor
  - Estimate the high cutoff with the Miller effect
  - Find the gain and bandwidth of a feedback amplifier
  - Predict how feedback changes input and output resistance
  - Find the limits set by gain-bandwidth product and slew rate
  - Stabilize a feedback amplifier with a dominant pole
lessons:
  - id: band-edges
    title: The Edges of the Band
    cards:
      - title: Large capacitors set the low cutoff
        text: |
          A coupling or bypass capacitor stops acting as a short below
          $$f_L = \frac{1}{2\pi RC}$$
          Here $R$ is the resistance seen **between its terminals**. For a coupling capacitor, that is the resistances on its two sides in series. For an emitter bypass, it is $R_E$ in parallel with the small resistance looking into the emitter, $r_e + R_\text{sig}/(\beta + 1)$.

          One coupling capacitor leaves this fraction of the midband gain:
          $$\frac{1}{\sqrt{1 + (f_L/f)^2}}$$
          At $f_L$, that is 0.707, or 3 dB down.
        figures:
          - alt: An amplifier's gain rises to a flat midband above the low cutoff, and falls again above the high cutoff.
            plot: |
              x 1..1000000 "f (Hz)" log
              y 0..50 "Gain (dB)" step=10
              axes height=130
              fn 40 - 10*log10(1 + (100/x)^2) - 10*log10(1 + (x/30000)^2)
              vline 100 "f_L"
              vline 30000 "f_H"
      - title: The Miller effect sets the high cutoff
        text: |
          A capacitance $C_f$ from the input to the output of a stage with gain $A$ has $1 - A$ times the input voltage across it. It therefore loads the input like
          $$C_M = C_f(1 - A)$$
          With a gain of −49, just 2 pF acts as 100 pF.

          Add the capacitance that is already from input to ground, $C_{gs}$ or $C_\pi$. With $R$ as the total resistance from that node to signal ground, the **Miller estimate** of the high cutoff is $1/(2\pi RC_\text{in})$.
    problems:
      - id: input-coupling-cutoff
        title: Cutoff of an input capacitor
        skill: 1
        variants:
          - {S: 2.0, B: 20, p: 5.0, C: 0.47}
          - {S: 0.60, B: 12, p: 3.0, C: 2.2}
          - {S: 5.0, B: 30, p: 10, C: 0.10}
        let:
          R: parallel(B, p)
          k: 1000 / (2 * pi * C)
        prompt: |
          The figure shows the signal circuit at an amplifier's input. The two shunt resistors stand for its bias network and its transistor. What low cutoff frequency does the capacitor set?
        figures:
          - alt: A voltage source drives @{S} kilohms and @{C} microfarads in series, followed by @{B} kilohms and @{p} kilohms in parallel.
            circuit: |
              AC 0,1 0,0
              R 0,0 1,0 @{S} kΩ
              C 1,0 2,0 @{C} μF
              R 2,0 2,1 @{B} kΩ [left]
              wire 2,0 3,0
              R 3,0 3,1 @{p} kΩ [left]
              wire 0,1 3,1
        number:
          answer: k / (S + R)
          decimals: 1
          unit: Hz
          slips:
            - value: k / R
              why: That leaves out the source's resistance, which is in the capacitor's loop too.
            - value: k / parallel(S, R)
              why: That puts the two sides in parallel. The capacitor's current passes through one and then the other.
            - value: 2 * pi * k / (S + R)
              why: That is the cutoff in radians per second.
        verify: 'out(z) = abs(circuit([["V",1,0,1], ["R",1,2,S], ["Z",2,3,z], ["R",3,0,B], ["R",3,0,p]]).v[3]); near(out(1000 / (2i * pi * answer * C)) * sqrt(2), out(1e-9), 1e-5)'
        steps:
          - title: Combine what lies beyond the capacitor
            text: |
              The two shunt resistors make up the amplifier's input resistance.
              $$@{B} \parallel @{p} = @{R}\ \text{k}\Omega$$
          - title: Go around the capacitor's loop
            text: |
              With the source set to zero, its resistance is in series with that.
              $$@{S} + @{R} = @{S + R}\ \text{k}\Omega$$
          - title: Turn the time constant into a frequency
            text: |
              Kilohms times microfarads gives milliseconds, so $RC$ is @{(S + R) * C} ms.
              $$f_L = \frac{1000}{2\pi(@{(S + R) * C})} \approx @{fix(k / (S + R), 1)}\ \text{Hz}$$
        takeaway: A coupling capacitor works against the resistances on both of its sides, added together.
      - id: miller-four-gains
        title: One capacitor across four amplifiers
        skill: 2
        variants:
          - {C: 10}
          - {C: 4}
        prompt: |
          A @{C} pF capacitor joins the input of an ideal voltage amplifier to its output. Match each gain to the capacitance that the signal source sees.
        match:
          - left: Gain of −20
            right: '@{21 * C} pF'
            why: The far end falls 20 V for each volt of input, which puts 21 V across it.
          - left: Gain of −1
            right: '@{2 * C} pF'
            why: The two ends move equally in opposite directions, doubling the voltage across it.
          - left: Gain of 0
            right: '@{C} pF'
            why: The far end stays still, as if it were grounded.
          - left: Gain of +0.9
            right: '@{C / 10} pF'
            why: The far end nearly follows the input, leaving only a tenth of it across the capacitor.
        steps:
          - title: Find the voltage across the capacitor
            text: |
              One end is at $v$ and the other at $Av$, so the source must supply a charge of $C(1 - A)v$.
          - title: Take the inverting cases
            text: |
              Subtracting a negative gain enlarges the factor.
              $$@{C}(1 + 20) = @{21 * C}\ \text{pF}$$
              $$@{C}(1 + 1) = @{2 * C}\ \text{pF}$$
          - title: Take the other two
            text: |
              With no gain, the factor is 1. A follower shrinks the capacitance, which is called bootstrapping.
              $$@{C}(1 - 0.9) = @{C / 10}\ \text{pF}$$
        takeaway: An inverting gain magnifies a bridging capacitance, and a follower's gain hides it.
      - id: common-source-high-cutoff
        title: High cutoff of a MOSFET stage
        skill: 2
        kind: chain
        variants:
          - {S: 50, G: 200, g: 4.0, R: 3.0, a: 5.0, b: 1.0}
          - {S: 100, G: 300, g: 2.0, R: 4.0, a: 4.0, b: 2.0}
          - {S: 20, G: 180, g: 5.0, R: 3.0, a: 8.0, b: 1.5}
        let:
          A: g * R
          C: a + b * (1 + A)
          P: parallel(S, G)
        prompt: |
          A common-source stage has $g_m = @{g}$ mA/V, a total drain load of @{R} kΩ, $C_{gs} = @{a}$ pF and $C_{gd} = @{b}$ pF. A @{S} kΩ source drives its gate, which also has @{G} kΩ of bias resistance to ground. What is the Miller estimate of its high cutoff, from the input node alone?
        number:
          answer: 1e6 / (2 * pi * P * C)
          decimals: 0
          unit: kHz
          slips:
            - value: 1e6 / (2 * pi * P * (a + b))
              why: That counts $C_{gd}$ at face value, but the drain's swing multiplies it.
            - value: 1e6 / (2 * pi * S * C)
              why: That uses the source's resistance alone. The bias resistance is in parallel with it.
            - value: 1e6 / (2 * pi * P * (a + b * A))
              why: That multiplies $C_{gd}$ by the size of the gain. The gate's own swing adds one more.
        verify: 'out(s) = abs(circuit([["V",1,0,1], ["R",1,2,S], ["R",2,0,G], ["Z",2,0,1/(s*a)], ["Z",2,3,1/(s*b)], ["VCVS",3,0,2,0,-g*R]]).v[3]); near(out(2e-6i * pi * answer) * sqrt(2), out(1e-7i), 1e-4)'
        steps:
          - title: Find the gain across the bridging capacitance
            text: |
              $C_{gd}$ runs from gate to drain, so the gain between those two points is what counts.
              $$A = -@{g} \times @{R} = @{-A}$$
          - title: Total the capacitance at the gate
            text: |
              $C_{gd}$ is multiplied by $1 - A$, and $C_{gs}$ is already to ground.
              $$@{a} + @{b} \times @{1 + A} = @{C}\ \text{pF}$$
          - title: Find the resistance that charges it
            text: |
              From the gate, both the source and the bias resistance lead to ground.
              $$@{S} \parallel @{G} = @{P}\ \text{k}\Omega$$
          - title: Turn the time constant into a frequency
            text: |
              Kilohms times picofarads gives nanoseconds, so $RC$ is @{P * C} ns.
              $$f_H = \frac{10^6}{2\pi(@{P * C})} \approx @{fix(1e6 / (2 * pi * P * C), 0)}\ \text{kHz}$$
        takeaway: In an inverting stage, the small capacitance from output to input usually sets the bandwidth.
      - id: capacitor-for-bass
        title: Output capacitor for a flat bass
        skill: 1
        kind: chain
        variants:
          - {O: 2.0, L: 10, f: 20, d: 1.0}
          - {O: 1.0, L: 4.0, f: 30, d: 0.50}
          - {O: 0.60, L: 2.0, f: 50, d: 0.20}
        let:
          q: 10^(d / 10)
          F: f * sqrt(q - 1)
          C: 1000 / (2 * pi * F * (O + L))
        prompt: |
          A stage with an output resistance of @{O} kΩ drives a @{L} kΩ load through a capacitor. At @{f} Hz, the load's signal may be only @{d} dB below its midband level. With no other low-frequency limit, what is the smallest capacitor that will do?
        number:
          answer: C
          decimals: 2
          unit: μF
          slips:
            - value: C * F / f
              why: That puts the cutoff right at @{f} Hz, where the loss would be 3 dB.
            - value: C * (O + L) / L
              why: That leaves out the stage's output resistance, which is in series with the load.
        verify: near(20 * log10(abs(O + L + 1000 / (2i * pi * f * answer)) / (O + L)), d)
        steps:
          - title: Turn the decibels into a condition on the cutoff
            text: |
              The loss in dB is $10\log_{10}$ of $1 + (f_L/f)^2$, so that sum may be at most
              $$10^{@{d / 10}} \approx @{fix(q, 4)}$$
          - title: Solve for the cutoff
            text: |
              Subtract 1 and take the root. The cutoff must lie well below @{f} Hz.
              $$f_L = @{f}\sqrt{@{fix(q - 1, 4)}} \approx @{fix(F, 2)}\ \text{Hz}$$
          - title: Size the capacitor for that cutoff
            text: |
              It sees the two resistances in series, @{O + L} kΩ.
              $$\begin{aligned} C &= \frac{10^6}{2\pi(@{fix(F, 2)})(@{1000 * (O + L)})} \\ &\approx @{fix(C, 2)}\ \mu\text{F} \end{aligned}$$
        takeaway: To lose less than 3 dB at some frequency, put the cutoff well below it.
      - id: bypass-capacitor-size
        title: Sizing an emitter bypass
        skill: 1
        kind: chain
        variants:
          - {I: 1.0, S: 2.5, b: 99, E: 1000, f: 100}
          - {I: 2.5, S: 3.0, b: 149, E: 470, f: 50}
          - {I: 0.50, S: 6.0, b: 119, E: 1500, f: 40}
        let:
          r: 25 / I + 1000 * S / (b + 1)
          R: parallel(r, E)
          k: 1e6 / (2 * pi * f)
        prompt: |
          The stage is biased at $I_E = @{I}$ mA, with $\beta = @{b}$, and $v_s$ is an ideal source. What capacitance $C$ puts the pole of its low-frequency response at @{f} Hz? Use $V_T = 25$ mV, and ignore $r_o$.
        figures:
          - alt: The signal reaches an npn base through @{S} kilohms. The emitter has @{E} ohms and capacitor C in parallel to ground.
            circuit: |
              rail 1.5,0 V_{CC}
              R 1.5,0 1.5,1 R_C
              NPN 1.5,1.5
              terminal 0,1.5 v_s
              R 0,1.5 1,1.5 @{S} kΩ
              wire 1.5,1 2.25,1
              terminal 2.25,1 v_o
              R 1.5,2 1.5,3 @{E} Ω [left]
              wire 1.5,2 2.25,2
              C 2.25,2 2.25,3 C
              wire 1.5,3 2.25,3
              ground 1.5,3
        number:
          answer: k / R
          decimals: 1
          unit: μF
          slips:
            - value: k / E
              why: That uses the emitter resistor alone. The capacitor also sees the much lower resistance of the emitter itself.
            - value: k / parallel(25 / I, E)
              why: That leaves out the base circuit's resistance, which appears at the emitter divided by $\beta + 1$.
            - value: k / r
              why: That leaves out the emitter resistor, which is a second path across the capacitor.
        verify: 'z = circuit([["R",1,0,1000*S], ["R",1,2,25*(b+1)/I], ["CCCS",0,2,2,b], ["R",2,0,E], ["Z",2,0,1e6/(2i*pi*f*answer)], ["I",0,2,1]]).v[2]; near(re(z), -im(z))'
        steps:
          - title: Look into the emitter from the capacitor
            text: |
              That path has $r_e = V_T/I_E$, plus the base circuit's resistance divided by $\beta + 1$.
              $$\frac{25}{@{I}} + \frac{@{1000 * S}}{@{b + 1}} = @{r}\ \Omega$$
          - title: Add the other path across the capacitor
            text: |
              The emitter resistor is in parallel, and lowers the total only slightly.
              $$@{r} \parallel @{E} \approx @{fix(R, 2)}\ \Omega$$
          - title: Match the reactance to that resistance
            text: |
              The pole lies where the two are equal.
              $$\begin{aligned} C &= \frac{10^6}{2\pi(@{f})(@{fix(R, 2)})} \\ &\approx @{fix(k / R, 1)}\ \mu\text{F} \end{aligned}$$
        takeaway: A bypass capacitor must be large because it works against the emitter's low resistance, not just the resistor beside it.
  - id: negative-feedback
    title: What Feedback Buys
    cards:
      - title: One factor does everything
        text: |
          An amplifier with gain $A$ has a fraction $\beta$ of its output subtracted from its input. This $\beta$ is the **feedback factor**, not a transistor's current gain. The closed-loop gain is
          $$A_f = \frac{A}{1 + A\beta}$$
          With $A = 900$ and $\beta = 0.01$, the factor $1 + A\beta$ is 10 and the gain is 90. In return, a single-pole amplifier's bandwidth grows by that factor, and small changes in $A$ matter that many times less.
        figures:
          - alt: The input passes through a subtractor and amplifier A. A block beta returns part of the output to the subtractor.
            diagram: |
              arrow -1.5,0 0.1,0 "In" tail above
              circle 0.6,0 0.5
              text 0.6,0 "Σ"
              arrow 1.1,0 3,0
              rect 3,-0.6 5,0.6 "A"
              arrow 5,0 8,0 "Out" tip
              line 6.5,0 6.5,-2 5,-2 arrow
              rect 3,-2.6 5,-1.4 "β"
              line 3,-2 0.6,-2 0.6,-0.5 arrow
              text 0.1,-0.9 "−"
              height 130
      - title: Series raises, shunt lowers
        text: |
          A topology is named by its connection at the input, and then at the output. A **series** connection multiplies that port's resistance by $1 + A\beta$, and a **shunt** connection divides it by the same factor.

          At the input, series feedback subtracts a voltage, and shunt feedback subtracts a current. At the output, a shunt connection senses the voltage and holds it steady. A series connection senses the current and holds that steady.

          With a factor of 10, series-shunt feedback turns 5 kΩ in and 200 Ω out into 50 kΩ and 20 Ω.
    problems:
      - id: bandwidth-with-feedback
        title: Bandwidth after closing the loop
        skill: 3
        variants:
          - {A: 200, f: 10, P: 1.0, Q: 24}
          - {A: 500, f: 4.0, P: 2.0, Q: 98}
          - {A: 120, f: 25, P: 1.0, Q: 19}
        let:
          b: P / (P + Q)
          D: 1 + A * b
        prompt: |
          The amplifier has an open-loop gain of only @{A}, with a single pole at @{f} kHz, and is otherwise ideal. What is the bandwidth of this circuit?
        figures:
          - alt: The signal drives the noninverting input. The output returns to the inverting input through @{Q} kilohms, with @{P} kilohms from there to ground.
            circuit: |
              terminal 0.25,0 v_i
              wire 0.25,0 1,0
              opamp 1,0.25 [flip]
              wire 1,0.5 1,1.25
              R 1,1.25 2,1.25 @{Q} kΩ [below]
              R 1,1.25 1,2.25 @{P} kΩ [left]
              ground 1,2.25
              wire 2,1.25 2,0.25 2.5,0.25
              terminal 2.5,0.25 v_o
        number:
          answer: f * D
          decimals: 0
          unit: kHz
          slips:
            - value: f * A * b
              why: That multiplies by the loop gain alone. With so little of it, the 1 in $1 + A\beta$ matters.
            - value: f * A
              why: That is the gain-bandwidth product, which would be the bandwidth at a gain of 1.
        verify: 'h(u) = abs(1 / ((1 + 1i * u / f) / A + P / (P + Q))); near(h(answer) * sqrt(2), h(0))'
        steps:
          - title: Find the fraction that is fed back
            text: |
              The two resistors divide the output.
              $$\beta = \frac{@{P}}{@{P} + @{Q}} = @{b}$$
          - title: Find the amount of feedback
            text: |
              The midband gain falls by this factor, to about @{fix(A / D, 1)}.
              $$1 + @{A} \times @{b} = @{D}$$
          - title: Move the pole by the same factor
            text: |
              With a single pole, gain times bandwidth is unchanged.
              $$@{f} \times @{D} = @{f * D}\ \text{kHz}$$
        takeaway: Feedback widens a single-pole amplifier's band by the same factor that it cuts the gain.
      - id: topology-for-the-job
        title: A feedback topology for each job
        skill: 4
        prompt: |
          Each amplifier should be as insensitive as possible to its source and load resistances. Match it to its feedback topology, named with the input connection first.
        match:
          - left: Photodiode current in, voltage out
            right: Shunt-shunt
            why: Taking in a current and giving out a voltage both call for a low resistance.
          - left: Electrode voltage in, voltage out
            right: Series-shunt
            why: It needs a high resistance at the input and a low one at the output.
          - left: Control voltage in, coil current out
            right: Series-series
            why: Reading a voltage and forcing a current both call for a high resistance.
          - left: Sensor current in, larger current out
            right: Shunt-series
            why: It needs a low resistance at the input and a high one at the output.
        steps:
          - title: Decide what each input should look like
            text: |
              A voltage is read without loss by a high resistance, which series feedback gives. A current is collected without loss by a low resistance, which shunt feedback gives.
          - title: Decide what each output should look like
            text: |
              A good voltage source has a low resistance, so sense it in shunt. A good current source has a high resistance, so sense it in series.
          - title: Put the two halves together
            text: |
              The photodiode's amplifier takes a current and gives a voltage, so it is shunt at both ends. The coil driver is the opposite, and the other two are mixed.
        takeaway: Series feedback raises a port's resistance, and shunt feedback lowers it.
      - id: current-driver-resistances
        title: Resistances of a current driver
        skill: 4
        kind: chain
        variants:
          - {G: 400, F: 60, a: 10, b: 50}
          - {G: 900, F: 10, a: 20, b: 30}
          - {G: 380, F: 50, a: 40, b: 10}
        let:
          D: 1 + G * F / 1000
        prompt: |
          An amplifier gives @{G} mA of short-circuit output current per volt of input. Its input and output resistances are @{a} kΩ and @{b} kΩ. The load current now returns through a @{F} Ω resistor, whose voltage is subtracted from that of an ideal source at the input. Ignoring this resistor's own loading, what do the two resistances become?
        choice:
          show: '@{it[1]} kΩ in, @{it[2]} kΩ out'
          right: {value: '[a * D, b * D]'}
          wrong:
            - value: '[a * D, b / D]'
              why: That is for sensing the output voltage. This loop holds the current steady, which raises the output resistance.
            - value: '[a / D, b * D]'
              why: That is for subtracting a current at the input. Subtracting a voltage reduces the current drawn.
            - value: '[a / D, b / D]'
              why: That divides both as the gain is divided, which needs shunt connections at both ends.
        verify: 'net(u, w) = circuit([["V",1,0,u], ["R",1,2,a], ["R",4,0,0], ["CCVS",2,0,3,F/1000], ["VCCS",0,3,1,2,G], ["R",3,0,b], ["V",3,4,w]]); p = net(1, 0); q = net(0, 1); near(answer, [1 / p.i[2], -1 / q.i[3]])'
        steps:
          - title: Identify the connection at each end
            text: |
              The resistor carries the load's current, so the output is sensed in series. A voltage is subtracted at the input, so that is in series too.
          - title: Go once around the loop
            text: |
              One volt at the amplifier's input gives @{G / 1000} A, and the resistor turns that back into volts.
              $$1 + @{G / 1000} \times @{F} = @{D}$$
          - title: Scale each resistance
            text: |
              Both connections are in series, so both resistances are multiplied.
              $$R_\text{in} = @{a} \times @{D} = @{a * D}\ \text{k}\Omega$$
              $$R_\text{out} = @{b} \times @{D} = @{b * D}\ \text{k}\Omega$$
        takeaway: Feedback that senses the load's current makes the output a better current source.
      - id: gain-for-tolerance
        title: Open-loop gain for a tight tolerance
        skill: 3
        kind: chain
        variants:
          - {G: 50, d: 50, p: 1}
          - {G: 20, d: 60, p: 2}
          - {G: 100, d: 20, p: 0.5}
        let:
          k: 1 - d / 100
          m: 1 - p / 100
          A: G * (1 / k - 1) / (1 / m - 1)
        prompt: |
          A feedback amplifier is trimmed to a closed-loop gain of exactly @{G}. In service its open-loop gain may fall by @{d}%, and the closed-loop gain may then fall by only @{p}%. The feedback factor stays fixed. What is the smallest starting open-loop gain that achieves this?
        number:
          answer: A
          decimals: 0
          tolerance: 0.2%
          slips:
            - value: G * d / p
              why: That uses the sensitivity for small changes. A large fall in gain also weakens the feedback that corrects it.
            - value: A / G
              why: That is the factor $1 + A\beta$. The open-loop gain is @{G} times as large.
        verify: b = 1 / G - 1 / answer; low = answer * (1 - d / 100); near(low / (1 + low * b), G * (1 - p / 100))
        steps:
          - title: Write the feedback equation in reciprocals
            text: |
              This separates the amplifier from the feedback network.
              $$\frac{1}{A_f} = \frac{1}{A} + \beta$$
          - title: Subtract the starting case from the worst case
            text: |
              The unknown $\beta$ cancels. The gains fall to $@{k}A$ and @{G * m}.
              $$\frac{1}{@{k}A} - \frac{1}{A} = \frac{1}{@{G * m}} - \frac{1}{@{G}}$$
          - title: Solve for the open-loop gain
            text: |
              The left side is $@{1 / k - 1}/A$. Put the right side over a common denominator and invert.
              $$A = \frac{@{1 / k - 1} \times @{G * m} \times @{G}}{@{G - G * m}} = @{fix(A, 0)}$$
        takeaway: A precise closed-loop gain is bought with a large surplus of open-loop gain.
      - id: loaded-feedback-gain
        title: Closed-loop gain into a heavy load
        skill: 4
        kind: chain
        variants:
          - {A: 980, b: 0.05, O: 1000, L: 100}
          - {A: 390, b: 0.10, O: 600, L: 50}
          - {A: 1200, b: 0.02, O: 500, L: 80}
        let:
          D: 1 + A * b
          G: A / D * L / (L + O / D)
        prompt: |
          A voltage amplifier has an open-circuit gain of @{A} and an output resistance of @{O} Ω. Series-shunt feedback with $\beta = @{b}$ senses the voltage at its output terminal, and draws no current. What is the closed-loop gain with a load of @{L} Ω?
        number:
          answer: G
          decimals: 1
          unit: V/V
          slips:
            - value: A / D
              why: That is the closed-loop gain with no load. Feedback reduces the output resistance, but not to zero.
            - value: A / D * L / (L + O)
              why: That keeps the original output resistance. The loop senses the loaded voltage and corrects most of the sag.
        verify: near(answer, circuit([["V",1,0,1], ["VCVS",2,0,4,0,b], ["VCVS",3,0,1,2,A], ["R",3,4,O], ["R",4,0,L]]).v[4])
        steps:
          - title: Close the loop with no load
            text: |
              The amount of feedback is $1 + @{A} \times @{b} = @{D}$.
              $$A_f = \frac{@{A}}{@{D}} = @{A / D}$$
          - title: Find the closed-loop output resistance
            text: |
              Sensing the voltage in shunt divides it by the same factor.
              $$\frac{@{O}}{@{D}} = @{O / D}\ \Omega$$
          - title: Attach the load
            text: |
              It forms a divider with this reduced resistance.
              $$@{A / D} \times \frac{@{L}}{@{L} + @{O / D}} \approx @{fix(G, 1)}$$
        takeaway: Voltage feedback lets an amplifier drive a load far smaller than its own output resistance.
  - id: speed-and-stability
    title: Speed and Stability
    cards:
      - title: Two speed limits
        text: |
          An op-amp with one dominant pole has a fixed **gain-bandwidth product** $f_t$. Its closed-loop bandwidth is $\beta f_t$. For both inverting and noninverting circuits, that is
          $$f_{3\text{dB}} = \frac{f_t}{1 + R_f/R_1}$$
          Separately, its output cannot change faster than its **slew rate**. A sine wave of peak $V_p$ is steepest at its zero crossings, so it is undistorted only while
          $$2\pi fV_p \le \text{SR}$$
          At 1 V/μs, a 10 V peak is limited to about 16 kHz.
      - title: Phase margin
        text: |
          Each pole $f_p$ adds a lag of $\arctan(f/f_p)$: 45° at the pole, and nearly 90° far above it. Past the pole, the gain also falls by another 20 dB per decade.

          The **phase margin** is 180° minus the total lag at the **crossover**, where the loop gain $|A\beta|$ is 1. On a Bode plot, that is where the open-loop curve meets the level $1/\beta$. Meeting it right at the second of several widely spaced poles leaves about 45°.
        figures:
          - alt: An open-loop gain of 60 decibels falls after its first pole, and falls twice as steeply after its second. The level one over beta meets it at the second pole.
            plot: |
              x 1..10000 "f (kHz)" log
              y 0..80 "Gain (dB)" step=20
              axes height=130
              line 1,60 10,60 1000,20 3162,0
              hline 20 "1/β"
              point 1000,20
      - title: Make one pole dominant
        text: |
          To stabilize a loop, add a low pole or lower the first one, so that the loop gain reaches 1 before the other poles add much lag. Above a dominant pole $f_D$, gain times frequency is constant. With straight-line gains, a crossover at $f_c$ needs
          $$f_D = \frac{f_c}{A_0\beta}$$
          A loop gain of 1000 that must cross over at 200 kHz needs a pole at 200 Hz. A capacitor across an inverting stage makes such a pole cheaply, through the Miller effect.
    problems:
      - id: summer-bandwidth
        title: Bandwidth of a summing amplifier
        skill: 5
        variants:
          - {n: 3, R: 10, F: 30, T: 2.0}
          - {n: 4, R: 20, F: 20, T: 3.0}
          - {n: 2, R: 10, F: 35, T: 1.0}
        let:
          N: 1 + n * F / R
        prompt: |
          An inverting summer has @{n} input resistors of @{R} kΩ, each driven by an ideal voltage source, and a @{F} kΩ feedback resistor. Its single-pole op-amp has a very high DC gain and a gain-bandwidth product of @{T} MHz. What is the small-signal bandwidth from any one input?
        number:
          answer: 1000 * T / N
          decimals: 0
          unit: kHz
          slips:
            - value: 1000 * T * R / F
              why: That divides by the signal's gain. The bandwidth depends on the fraction of the output that is fed back.
            - value: 1000 * T / (1 + F / R)
              why: That counts one input resistor. The others also lead to signal ground, and weaken the feedback.
        verify: 'a = 1000 * T / (1i * answer); out = -(1 / R) / (1 / F + (n / R + 1 / F) / a); near(abs(out) * sqrt(2), F / R)'
        steps:
          - title: See the circuit as the feedback does
            text: |
              With the sources set to zero, all @{n} input resistors run in parallel from the inverting input to ground.
          - title: Find how much the output is divided
            text: |
              The feedback resistor works against that parallel group.
              $$\frac{1}{\beta} = 1 + \frac{@{n} \times @{F}}{@{R}} = @{N}$$
          - title: Share out the gain-bandwidth product
            text: |
              The band ends where the op-amp's gain has fallen to $1/\beta$.
              $$\frac{@{1000 * T}}{@{N}} = @{1000 * T / N}\ \text{kHz}$$
        takeaway: Bandwidth is set by the feedback fraction, which can be much smaller than the signal's gain suggests.
      - id: lowest-stable-gain
        title: Lowest gain with a safe margin
        skill: 6
        variants:
          - {A: 100, p: 10, q: 100}
          - {A: 80, p: 1, q: 100}
          - {A: 100, p: 10, q: 1000}
        let:
          M: A - 20 * log10(q / p)
        prompt: |
          The graph shows the straight-line open-loop gain of a two-pole amplifier. With resistive feedback, what is the lowest closed-loop gain that keeps a phase margin of about 45°, judged from these straight lines?
        figures:
          - alt: The gain is @{A} decibels up to @{p} kilohertz. It falls 20 decibels per decade to @{q} kilohertz, and 40 decibels per decade after that.
            plot: |
              x 0.1..100000 "f (kHz)" log
              y 0..120 "Gain (dB)" step=20
              line 0.1,@{A} @{p},@{A} @{q},@{M} @{q * 10^(M / 40)},0
              point @{p},@{A}
              point @{q},@{M}
        choice:
          show: '@{fix(it, 0)} dB'
          right: {value: M}
          wrong:
            - value: A
              why: At the first pole the lag is 45°, but the margin is what remains of 180°.
            - value: '0'
              why: At unity gain, the crossover is far beyond both poles, where the lag is nearly 180°.
            - value: M - 20
              why: That level meets the curve beyond the second pole, where the lag is already over 160°.
        verify: 'u = root(f(s) = A - 20 * max(s - log10(p), 0) - 20 * max(s - log10(q), 0) - answer + 0.001, -1, 6); abs(180 - atand(10^u / p) - atand(10^u / q) - 45) < 7'
        steps:
          - title: Turn the margin into an allowed lag
            text: |
              A margin of 45° allows 135° of lag at the frequency where the loop gain is 1.
          - title: Find where the lag reaches that
            text: |
              At the second pole, @{q} kHz, the first pole gives nearly 90° and the second gives 45°. The crossover may be no higher than this.
          - title: Read the gain at that frequency
            text: |
              The crossover is where the closed-loop level meets the curve, and the curve is at @{M} dB there. A lower gain means more feedback, a later crossover and less margin.
        takeaway: Lower closed-loop gains are harder to keep stable, because they push the crossover past more poles.
      - id: which-speed-limit
        title: Which speed limit comes first
        skill: 5
        kind: chain
        variants:
          - {T: 3.0, S: 1.0, G: 20, u: 0.40}
          - {T: 1.0, S: 2.0, G: 25, u: 0.080}
          - {T: 8.0, S: 5.0, G: 10, u: 0.50}
        let:
          B: 1000 * T / G
          F: 1000 * S / (2 * pi * G * u)
        prompt: |
          An op-amp has a gain-bandwidth product of @{T} MHz and a slew rate of @{S} V/μs. It is wired for a noninverting gain of @{G}, with a sine input of @{u} V peak. As the frequency rises, which comes first, the 3 dB bandwidth or slewing, and at about what frequency? Judge slewing at the midband output amplitude.
        choice:
          show: '@{it[1] == 1 ? "Slewing" : "Bandwidth"}, at @{commas(it[2])} kHz'
          right: {value: 'F < B ? [1, F] : [2, B]'}
          wrong:
            - value: 'F < B ? [2, B] : [1, F]'
              why: That figure is worked out correctly, but the other limit is reached at a lower frequency.
            - value: '[1, 2 * pi * F]'
              why: That divides the slew rate by the peak output alone, which gives an angular frequency.
            - value: '[1, F / 2]'
              why: That uses the peak-to-peak output. A sine wave's steepest slope depends on its peak.
        verify: 'rate = slope(w(t) = G * u * sin(2 * pi * answer[2] * t / 1000), 0); answer[1] == 1 ? (near(rate, S, 1e-4) and answer[2] * G < 1000 * T) : (near(answer[2] * G, 1000 * T) and rate < S)'
        steps:
          - title: Find the small-signal limit
            text: |
              It depends on the gain, but not on the size of the signal.
              $$\frac{@{1000 * T}}{@{G}} = @{B}\ \text{kHz}$$
          - title: Find the large-signal limit
            text: |
              The **output** peaks at @{G * u} V, and its steepest slope is $2\pi fV_p$. With the slew rate in V/ms,
              $$\frac{@{1000 * S}}{2\pi(@{G * u})} \approx @{fix(F, 0)}\ \text{kHz}$$
          - title: Take the lower of the two
            text: |
              @{F < B ? "The output starts to slew while the small-signal gain is still flat" : "The gain rolls off before the output ever gets steep enough to slew"}, so the limit is about @{fix(min(B, F), 0)} kHz.
        takeaway: Check both limits, because gain sets the bandwidth while output amplitude sets the onset of slewing.
      - id: added-dominant-pole
        title: Where to add a dominant pole
        skill: 6
        kind: chain
        variants:
          - {A: 80, G: 10, p: 0.50, q: 20}
          - {A: 100, G: 20, p: 0.20, q: 10}
          - {A: 60, G: 4, p: 0.30, q: 15}
        let:
          T: 10^(A / 20) / G
        prompt: |
          An amplifier has a DC gain of @{A} dB and poles at @{p} MHz and @{q} MHz. It is to run with a feedback factor of 1/@{G}. A **new** pole will be added, leaving those two where they are. Using straight-line gains, where must it go for a phase margin of about 45°?
        number:
          answer: 1e6 * p / T
          decimals: 0
          tolerance: 5%
          unit: Hz
          slips:
            - value: 1e6 * q / T
              why: That crosses over at @{q} MHz, which would suit moving the first pole. Here the @{p} MHz pole stays and adds its lag.
            - value: 1e6 * p / T / G
              why: That brings the amplifier's own gain down to 1. Only the loop gain has to reach 1.
        verify: 'u = root(f(s) = A - 20 * log10(G) - 20 * (s - log10(answer)) - 20 * max(s - log10(p * 1e6), 0), 2, 9); abs(180 - atand(10^u / answer) - atand(10^u / (p * 1e6)) - atand(10^u / (q * 1e6)) - 45) < 2'
        steps:
          - title: Choose the crossover frequency
            text: |
              The new pole will give 90° of lag. The pole at @{p} MHz becomes the second one, and adds 45° at its own frequency, so the crossover belongs there.
          - title: Find how much loop gain must be lost
            text: |
              A gain of @{A} dB is a factor of @{commas(10^(A / 20))}.
              $$A_0\beta = \frac{@{commas(10^(A / 20))}}{@{G}} = @{T}$$
          - title: Go back down in frequency by that factor
            text: |
              Under one pole, the gain falls in proportion to frequency.
              $$f_D = \frac{@{commas(1e6 * p)}}{@{T}} = @{1e6 * p / T}\ \text{Hz}$$
        takeaway: An added dominant pole must use up the whole loop gain before the amplifier's own first pole.
      - id: miller-capacitor-for-margin
        title: A compensation capacitor for a set margin
        skill: 6
        kind: chain
        variants:
          - {A: 20000, R: 1.0, K: 199, q: 2.0, M: 60}
          - {A: 50000, R: 2.0, K: 249, q: 3.0, M: 70}
          - {A: 10000, R: 0.50, K: 99, q: 5.0, M: 65}
        let:
          c: q * tand(90 - M)
          h: 1 / sind(M)
          D: 1e6 * c * h / A
          C: 1e6 / (2 * pi * D * R * (K + 1))
        prompt: |
          An op-amp has a DC gain of @{commas(A)} and a second pole fixed at @{q} MHz. Its dominant pole is set only by a capacitor across a stage of gain −@{K}, whose input node has @{R} MΩ to ground. What capacitance gives a voltage follower a phase margin of @{M}°? Use exact gains, not straight lines, and ignore other poles and zeros.
        number:
          answer: C
          decimals: 1
          unit: pF
          slips:
            - value: C * h
              why: That ignores the second pole's effect on the gain, which already helps to bring the crossover down.
            - value: C * (K + 1)
              why: That is the capacitance needed from the node to ground. The Miller effect multiplies a far smaller one.
            - value: C * c * h / q
              why: That puts the straight-line crossover at the second pole, which gives too little margin.
        verify: 'g(u) = A / (1 + 2i * pi * u * R * (K + 1) * answer) / (1 + 1i * u / q); w = root(f(u) = abs(g(u)) - 1, 1e-4, 30); abs(180 + arg(g(w)) * 180 / pi - M) < 0.05'
        steps:
          - title: Find the crossover that leaves this margin
            text: |
              The dominant pole takes 90°, so the second pole may add only @{90 - M}°.
              $$@{q}\tan(@{90 - M}^\circ) \approx @{fix(c, 3)}\ \text{MHz}$$
          - title: Make the loop gain 1 there
            text: |
              A follower has $\beta = 1$. The dominant pole scales the gain by $f_D/f_c$, and the second pole by the cosine of its lag.
              $$\begin{aligned} f_D &= \frac{@{fix(c, 3)}\times10^6}{@{A}\cos(@{90 - M}^\circ)} \\ &\approx @{fix(D, 1)}\ \text{Hz} \end{aligned}$$
          - title: Find the capacitance that the node needs
            text: |
              With the resistance in megohms, $10^6/(2\pi fR)$ is in picofarads.
              $$\frac{10^6}{2\pi(@{fix(D, 1)})(@{R})} \approx @{fix(C * (K + 1), 0)}\ \text{pF}$$
          - title: Let the Miller effect supply it
            text: |
              A capacitor across the stage looks @{K + 1} times larger.
              $$C = \frac{@{fix(C * (K + 1), 0)}}{@{K + 1}} \approx @{fix(C, 1)}\ \text{pF}$$
        takeaway: The wanted margin fixes the crossover, the crossover fixes the dominant pole, and the Miller effect keeps its capacitor small.
