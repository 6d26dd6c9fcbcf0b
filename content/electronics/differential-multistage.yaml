skills:
  - Find the output current of a current mirror
  - Estimate the gain of an active-loaded or cascode stage
  - Find the bias and the differential gain of a differential pair
  - Find common-mode gain and common-mode rejection
  - Find the gain of a cascade, allowing for loading
  - Find the errors caused by an op-amp's offset voltage and bias current
lessons:
  - id: mirrors-and-active-loads
    title: Mirrors and Active Loads
    cards:
      - title: A mirror copies a current
        text: |
          A diode-connected transistor turns a reference current into a voltage. A matched transistor given the same voltage carries the same current, scaled by its $W/L$ or its emitter area. Twice the width turns 50 μA into 100 μA.

          Two things spoil the copy. In a bipolar mirror, the reference must also feed every base. And a MOSFET's current is proportional to $1 + \lambda V_{DS}$, so the copy is exact only when both drains are at the same voltage.
        figures:
          - alt: A reference current feeds a diode-connected NMOS transistor, whose gate also drives a second NMOS transistor.
            circuit: |
              rail 0.5,0 V_{DD}
              I 0.5,0 0.5,1 I_{REF} [left]
              NMOS 0.5,1.5 [mirror]
              NMOS 2,1.5
              wire 1,1.5 1.5,1.5
              wire 0.5,1 1.25,1 1.25,1.5
              terminal 2,1 Out
              wire 0.5,2 2,2
              ground 1.25,2
      - title: A current source makes a large load
        text: |
          Chips use a transistor current source as an **active load**. For signals it is just its own $r_o$, in parallel with that of the amplifying transistor:
          $$A_v = -g_m(r_{oN} \parallel r_{oP})$$
          Here $g_m = 2I_D/V_{OV}$ and $r_o = 1/(\lambda I_D)$. With 1 mA/V and 60 kΩ each, the gain is −30.

          A **cascode** stacks a common-gate transistor on either one. It passes the same signal current, but raises the resistance on that side to about $g_mr_o \times r_o$.
    problems:
      - id: scaled-mirror
        title: Output of a resistor-fed mirror
        skill: 1
        variants:
          - {V: 5.0, R: 8.6, n: 3}
          - {V: 9.0, R: 20, n: 4}
          - {V: 3.3, R: 13, n: 5}
        let:
          I: (V - 0.7) / R
        prompt: |
          $Q_2$ has @{n} times the emitter area of $Q_1$, and is otherwise identical. It is held in the active mode. What current does it draw from the output? Take $V_{BE} = 0.7$ V, and ignore base currents and the Early effect.
        figures:
          - alt: Plus @{V} volts feeds diode-connected npn Q1 through @{R} kilohms. Q2 shares its base voltage, both emitters are grounded, and the collector of Q2 is the output.
            circuit: |
              rail 0.5,0 +@{V} V
              R 0.5,0 0.5,1 @{R} kΩ [left]
              NPN 0.5,1.5 Q1 [mirror]
              NPN 2,1.5 Q2
              wire 1,1.5 1.5,1.5
              wire 0.5,1 1.25,1 1.25,1.5
              terminal 2,1 Out
              wire 0.5,2 2,2
              ground 1.25,2
        number:
          answer: n * I
          decimals: 2
          unit: mA
          slips:
            - value: n * V / R
              why: That puts the whole supply across the resistor, but $Q_1$ takes 0.7 V.
            - value: I / n
              why: That has the area ratio upside down. A larger junction carries more at the same voltage.
        verify: near(answer / n, circuit([["V",1,0,V], ["R",1,2,R], ["V",2,0,0.7]]).i[3])
        steps:
          - title: Find the voltage at the foot of the resistor
            text: |
              The collector of $Q_1$ is tied to its base, so it sits at 0.7 V.
          - title: Find the reference current
            text: |
              The resistor has the rest of the supply, and all its current enters $Q_1$.
              $$\frac{@{V} - 0.7}{@{R}} = @{I}\ \text{mA}$$
          - title: Scale by the areas
            text: |
              With the same $V_{BE}$, $Q_2$ acts as @{n} copies of $Q_1$ in parallel.
              $$@{n} \times @{I} = @{fix(n * I, 2)}\ \text{mA}$$
        takeaway: A mirror's output is its reference current times the ratio of the transistors' sizes.
      - id: active-load-gain
        title: Gain with a current-source load
        skill: 2
        variants:
          - {I: 100, O: 0.20, a: 0.10, b: 0.15}
          - {I: 200, O: 0.25, a: 0.05, b: 0.08}
          - {I: 50, O: 0.16, a: 0.10, b: 0.125}
        let:
          g: 2 * I / O
        prompt: |
          Both transistors are saturated at @{I} μA. The NMOS has @{O} V of overdrive and $\lambda = @{a}$ V⁻¹. The PMOS has a fixed gate voltage and $|\lambda| = @{b}$ V⁻¹. Taking $r_o = 1/(|\lambda|I_D)$, what is $v_o/v_i$, with its sign?
        figures:
          - alt: An NMOS transistor with a grounded source takes the input. Its drain is the output, and is joined to the drain of a PMOS transistor whose source is at the supply.
            circuit: |
              rail 1,0 V_{DD}
              PMOS 1,0.5
              terminal 0.5,0.5 Bias
              NMOS 1,1.5
              terminal 0.5,1.5 v_i
              wire 1,1 1.75,1
              terminal 1.75,1 v_o
              ground 1,2
        number:
          answer: -g / (I * (a + b))
          decimals: 1
          unit: V/V
          slips:
            - value: -g / (I * a)
              why: That treats the load as an ideal current source. Its own $r_o$ is in parallel with the NMOS's.
            - value: -g / I * (1 / a + 1 / b)
              why: That adds the two output resistances. Both run from the output to signal ground, so they are in parallel.
            - value: g / (I * (a + b))
              why: The stage inverts, since a higher gate voltage pulls the output down.
        verify: 'out(u) = root(f(w) = (1 + u / O)^2 * (1 + a * w) - (1 - b * w), -1, 1); near(answer, (out(1e-4) - out(-1e-4)) / 2e-4, 1e-3)'
        steps:
          - title: Find the signal current for each volt of input
            text: |
              Only the NMOS has a signal on its gate.
              $$g_m = \frac{2 \times @{I}}{@{O}} = @{g}\ \mu\text{A/V}$$
          - title: Find the conductance at the output
            text: |
              Each $r_o$ leads to a signal ground, so their conductances $|\lambda|I_D$ add.
              $$(@{a} + @{b})(@{I}) = @{I * (a + b)}\ \mu\text{A/V}$$
          - title: Divide one by the other
            text: |
              The bias current is in both, so only the overdrive and the two $\lambda$ values matter.
              $$A_v = -\frac{@{g}}{@{I * (a + b)}} \approx @{fix(-g / (I * (a + b)), 1)}$$
        takeaway: With an active load, the two transistors' output resistances in parallel set the gain.
      - id: mirror-with-many-outputs
        title: One reference for many outputs
        skill: 1
        kind: chain
        variants:
          - {I: 500, n: 4, b: 50}
          - {I: 200, n: 7, b: 40}
          - {I: 800, n: 5, b: 60}
        let:
          k: 1 + (n + 1) / b
        prompt: |
          A reference of @{I} μA feeds a diode-connected bipolar transistor, whose base is joined directly to those of @{n} output transistors. All are identical and active, with $\beta = @{b}$ and their emitters joined. Ignoring the Early effect, what collector current does each output carry?
        number:
          answer: I / k
          decimals: 0
          unit: μA
          slips:
            - value: I / (1 + 2 / b)
              why: That is the result for a single output. Here the reference feeds @{n + 1} bases.
            - value: I / (1 + n / b)
              why: That counts the outputs' bases, but not that of the diode-connected transistor.
            - value: I / n
              why: That shares the reference among the outputs. Each makes its own copy of it.
        verify: near(answer, iterate(f(c) = I - (n + 1) * c / b, I, 40))
        steps:
          - title: See what all the transistors share
            text: |
              They have one $V_{BE}$, so each of the @{n + 1} has the same collector current $I_C$ and a base current of $I_C/@{b}$.
          - title: Account for the whole reference current
            text: |
              It supplies one collector and every base.
              $$I_C\left(1 + \frac{@{n + 1}}{@{b}}\right) = @{I}\ \mu\text{A}$$
          - title: Solve for the copied current
            text: |
              Only the part that reaches the reference transistor's collector is copied.
              $$I_C = \frac{@{I}}{@{k}} \approx @{fix(I / k, 0)}\ \mu\text{A}$$
        takeaway: Every base on a simple bipolar mirror takes its current out of the reference.
      - id: mirror-at-high-drain
        title: A mirror with unequal drain voltages
        skill: 1
        kind: chain
        variants:
          - {I: 50, n: 4, G: 0.8, V: 3.3, R: 5.0, l: 0.10}
          - {I: 100, n: 3, G: 1.0, V: 5.0, R: 4.0, l: 0.08}
          - {I: 80, n: 5, G: 0.9, V: 5.0, R: 3.0, l: 0.12}
        let:
          Z: n * I / (1 + l * G)
          a: Z * (1 + l * V)
          c: Z * l * R / 1000
        prompt: |
          An NMOS mirror has grounded sources. Its diode-connected transistor carries @{I} μA at $V_{GS} = @{G}$ V. The output transistor is @{n} times as wide, and its drain goes to @{V} V through @{R} kΩ. Both are saturated, with currents proportional to $1 + \lambda V_{DS}$ and $\lambda = @{l}$ V⁻¹. What is the output current?
        number:
          answer: a / (1 + c)
          decimals: 0
          unit: μA
          slips:
            - value: n * I
              why: That is the ideal copy, which needs the two drains to be at the same voltage.
            - value: a
              why: That puts the output's drain at the supply, ignoring the drop across the resistor.
            - value: n * I * (1 + l * V) / (1 + n * I * l * R / 1000)
              why: That corrects only the output transistor. The reference current already includes modulation at @{G} V.
        verify: near(answer / (1 + l * (V - answer * R / 1000)), n * I / (1 + l * G))
        steps:
          - title: Remove the modulation from the reference
            text: |
              The reference transistor's drain is at its gate voltage. With that factor taken out, the wider transistor would carry
              $$\frac{@{n} \times @{I}}{1 + @{l} \times @{G}} \approx @{fix(Z, 1)}\ \mu\text{A}$$
          - title: Write the output's own factor
            text: |
              With $I$ in μA, its drain is at $@{V} - @{R / 1000}I$ volts. Multiplying @{fix(Z, 1)} by $1 + \lambda V_{DS}$ and expanding gives
              $$I \approx @{fix(a, 1)} - @{fix(c, 4)}I$$
          - title: Solve for the current
            text: |
              $$I = \frac{@{fix(a, 1)}}{@{fix(1 + c, 4)}} \approx @{fix(a / (1 + c), 0)}\ \mu\text{A}$$
              The drain is then at @{fix(V - R * a / (1 + c) / 1000, 1)} V, above the reference's @{G} V, which is why the copy exceeds @{n * I} μA.
        takeaway: A MOS mirror's error comes from the difference between its two drain voltages.
      - id: cascode-with-plain-load
        title: What a cascode gains by itself
        skill: 2
        kind: chain
        variants:
          - {g: 1.0, r: 40}
          - {g: 2.0, r: 30}
          - {g: 0.50, r: 100}
        let:
          m: g * r
          R: parallel(m * r, r)
        prompt: |
          A common-source NMOS stage is loaded by a single PMOS current source. An NMOS cascode transistor is then added above the input transistor, and the load is left as it was. All three have $g_m = @{g}$ mA/V and $r_o = @{r}$ kΩ. Which is closest to the size of the new gain?
        choice:
          show: '@{commas(it)}'
          right: {value: g * R}
          wrong:
            - value: m / 2
              why: That is the gain before the change, with two equal resistances in parallel.
            - value: m^2
              why: That needs an ideal load. The plain PMOS source still puts its $r_o$ across the output.
            - value: m^2 / 2
              why: That needs the load to be cascoded as well.
        verify: near(-answer, circuit([["V",1,0,1], ["VCCS",2,0,1,0,g], ["R",2,0,r], ["VCCS",3,2,0,2,g], ["R",3,2,r], ["R",3,0,r]]).v[3], 0.03)
        steps:
          - title: Find the resistance looking down from the output
            text: |
              The cascode multiplies the lower transistor's $r_o$ by about its own $g_mr_o$, which is @{m}.
              $$@{m} \times @{r} = @{m * r}\ \text{k}\Omega$$
          - title: Put the load in parallel with it
            text: |
              Looking up still shows a single $r_o$, and the smaller resistance dominates.
              $$@{m * r} \parallel @{r} \approx @{fix(R, 1)}\ \text{k}\Omega$$
          - title: Apply the signal current
            text: |
              The cascode passes on nearly all of the input transistor's current.
              $$|A_v| \approx @{g} \times @{fix(R, 1)} \approx @{fix(g * R, 0)}$$
              That is only about twice the original @{m / 2}.
        takeaway: A cascode raises the gain greatly only if the load's resistance is raised to match.
  - id: differential-pairs
    title: Differential Pairs
    cards:
      - title: Two transistors share one current
        text: |
          With equal inputs, each side of a matched pair carries **half** of the tail current $I$, and that half sets $g_m$. A small difference $v_d$ gives each transistor $v_d/2$, in opposite directions.

          The gain to the voltage **between** the collectors or drains has size $g_mR_C$. To either one alone, it is half as much.

          A larger difference steers the current. In a bipolar pair,
          $$\frac{I_{C1}}{I_{C2}} = e^{v_d/V_T}$$
        figures:
          - alt: Two npn transistors with equal collector resistors have their emitters joined to a tail current source.
            circuit: |
              rail 1.5,0 V_{CC}
              wire 0.75,0 2.25,0
              R 0.75,0 0.75,1 R_C [left]
              R 2.25,0 2.25,1 R_C [right]
              NPN 0.75,1.5
              NPN 2.25,1.5 [mirror]
              terminal 0.25,1.5 v_1
              terminal 2.75,1.5 v_2
              wire 0.75,2 2.25,2
              I 1.5,2 1.5,3 I
              terminal 1.5,3 −V_{EE}
      - title: Rejecting what is common
        text: |
          When both inputs rise together, the tail's resistance $R_T$ lets a little more current flow, and each side takes half. At **one** collector, the common-mode gain is about
          $$|A_{cm}| \approx \frac{R_C}{2R_T}$$
          Between the collectors it cancels, except for any mismatch. The **common-mode rejection ratio** compares the two gains at the same output:
          $$\text{CMRR} = 20\log_{10}\left|\frac{A_d}{A_{cm}}\right|$$
          Gains of 50 and 0.05 give 60 dB. Then 1 V of common-mode signal does as much as 1 mV of difference.
    problems:
      - id: pair-collector-voltage
        title: Resting voltage of a long-tailed pair
        skill: 3
        variants:
          - {V: 12, T: 10, C: 8.0}
          - {V: 9.0, T: 8.3, C: 10}
          - {V: 15, T: 6.5, C: 5.0}
        let:
          I: (V - 0.7) / T
        prompt: |
          The transistors are matched, and both bases are at 0 V. Taking $V_{BE} = 0.7$ V and neglecting base currents, what is each collector's voltage from ground?
        figures:
          - alt: Two npn transistors each have @{C} kilohms to plus @{V} volts. Their joined emitters go to minus @{V} volts through @{T} kilohms.
            circuit: |
              rail 1.5,0 +@{V} V
              wire 0.75,0 2.25,0
              R 0.75,0 0.75,1 @{C} kΩ [left]
              R 2.25,0 2.25,1 @{C} kΩ [right]
              NPN 0.75,1.5
              NPN 2.25,1.5 [mirror]
              terminal 0.25,1.5 0 V
              terminal 2.75,1.5 0 V
              wire 0.75,2 2.25,2
              R 1.5,2 1.5,3 @{T} kΩ
              terminal 1.5,3 −@{V} V
        number:
          answer: V - I * C / 2
          decimals: 2
          unit: V
          slips:
            - value: V - I * C
              why: That sends the whole tail current through each collector resistor. Each gets half.
            - value: V - V / T * C / 2
              why: That puts the emitters at 0 V. They are a junction drop below the bases.
        verify: near(2 * (V - answer) / C * T - V, -0.7)
        steps:
          - title: Find the tail current
            text: |
              The emitters are at −0.7 V, and the tail resistor runs from there down to −@{V} V.
              $$I = \frac{@{V} - 0.7}{@{T}} = @{I}\ \text{mA}$$
          - title: Share it between the two sides
            text: |
              Matched transistors with the same $V_{BE}$ carry equal currents, @{I / 2} mA each.
          - title: Come down from the positive supply
            text: |
              Each collector resistor carries its own side's current.
              $$@{V} - @{I / 2} \times @{C} = @{fix(V - I * C / 2, 2)}\ \text{V}$$
        takeaway: Find a pair's tail current first, and give half of it to each side.
      - id: mos-pair-gain
        title: Gain of a MOS differential pair
        skill: 3
        variants:
          - {I: 0.40, k: 10, R: 8.0}
          - {I: 1.0, k: 9.0, R: 4.0}
          - {I: 0.20, k: 5.0, R: 15}
        let:
          g: sqrt(k * I)
        prompt: |
          A matched, saturated NMOS pair has a tail current of @{I} mA and drain resistors of @{R} kΩ. Each transistor has $\mu_nC_{ox}(W/L) = @{k}$ mA/V² and $\lambda = 0$. What is the size of the small-signal gain from the voltage between the gates to the voltage **between** the drains?
        choice:
          show: '@{fix(it, 1)}'
          right: {value: g * R}
          wrong:
            - value: g * R * sqrt(2)
              why: That finds $g_m$ from the whole tail current. Each transistor carries half of it.
            - value: g * R / 2
              why: That is the gain to one drain. The other moves equally in the opposite direction.
            - value: 2 * g * R
              why: That gives each transistor the whole input difference. Each gets half.
        verify: c = root(f(s) = sqrt(2 * s / k) - sqrt(2 * (I - s) / k) - 0.001, I / 4, 3 * I / 4); near(answer, (2 * c - I) * R / 0.001, 1e-3)
        steps:
          - title: Find one transistor's transconductance
            text: |
              It carries half of the tail current, @{I / 2} mA, and $g_m = \sqrt{2kI_D}$.
              $$\sqrt{2 \times @{k} \times @{I / 2}} = @{g}\ \text{mA/V}$$
          - title: Find the swing at one drain
            text: |
              The joined sources stay still, so each side is a common-source stage driven by half of the difference.
              $$\frac{@{g} \times @{R}}{2} = @{g * R / 2}$$
          - title: Take the difference of the two drains
            text: |
              One falls as far as the other rises, so the gain between them is twice that, or @{g * R}.
        takeaway: A pair's fully differential gain equals that of one side alone, biased at half the tail current.
      - id: steering-voltage
        title: Input that steers most of the current
        skill: 3
        kind: chain
        variants:
          - {I: 2.0, R: 2.0, D: 3.2}
          - {I: 1.0, R: 4.0, D: 3.6}
          - {I: 0.50, R: 6.0, D: 1.8}
        let:
          d: D / R
          a: (I + d) / 2
          b: (I - d) / 2
        prompt: |
          A matched bipolar pair has an ideal @{I} mA tail and @{R} kΩ collector resistors. How large a difference between the bases puts @{D} V between the collectors? Both transistors stay active. Use $V_T = 25$ mV, and ignore base currents and the Early effect.
        number:
          answer: 25 * log(a / b)
          decimals: 1
          unit: mV
          slips:
            - value: 50 * d / I
              why: That uses the small-signal gain. With so much of the current steered, the pair is far from linear.
            - value: 25 * log(2 * a / I)
              why: That is the rise in one transistor's $V_{BE}$. The other's falls, and the input spans both.
        verify: near(I * R * tanh(answer / 50), D)
        steps:
          - title: Turn the output into a difference of currents
            text: |
              The resistors are equal, so the collectors differ by $R_C$ times this.
              $$\frac{@{D}}{@{R}} = @{d}\ \text{mA}$$
          - title: Find the two currents
            text: |
              They add to the tail's @{I} mA, so they are @{a} mA and @{b} mA. That is too uneven for a small-signal model.
          - title: Get the input from their ratio
            text: |
              The emitters are joined, so the input is the difference of two $V_{BE}$ values.
              $$v_d = 25\ln\left(\frac{@{a}}{@{b}}\right) \approx @{fix(25 * log(a / b), 1)}\ \text{mV}$$
        takeaway: A few thermal voltages of difference steer nearly all of a bipolar pair's current to one side.
      - id: cmrr-for-hum
        title: Rejection needed against hum
        skill: 4
        kind: chain
        variants:
          - {s: 2.0, h: 1.0, p: 1.0}
          - {s: 5.0, h: 0.50, p: 2.0}
          - {s: 1.0, h: 1.5, p: 0.50}
        let:
          u: s * p / 100
          r: 1000 * h / u
        prompt: |
          A sensor gives a differential signal of @{s} mV rms, and both of its leads pick up the same @{h} V rms of hum. At the amplifier's output, the hum voltage may be at most @{p}% of the signal voltage. What is the least common-mode rejection ratio needed?
        number:
          answer: 20 * log10(r)
          decimals: 0
          unit: dB
          slips:
            - value: 10 * log10(r)
              why: That uses 10 times the logarithm, which is for powers. These gains are voltage ratios.
            - value: 20 * log10(1000 * h / s)
              why: That only makes the hum as large as the signal at the output.
            - value: 20 * log10(100 / p)
              why: That would do if the hum and the signal were equal at the input, but the hum starts far larger.
        verify: common = 100 / 10^(answer / 20); near(h * common / (s / 1000 * 100), p / 100)
        steps:
          - title: Express the allowed hum as a differential input
            text: |
              The differential gain is not given, so compare at the input, where it cancels.
              $$@{p / 100} \times @{s} = @{u}\ \text{mV}$$
          - title: Find how much weaker the common-mode gain must be
            text: |
              The real hum of @{1000 * h} mV must do no more than that difference would.
              $$\frac{A_d}{A_{cm}} = \frac{@{1000 * h}}{@{u}} = @{commas(r)}$$
          - title: Convert to decibels
            text: |
              A ratio of voltage gains takes a factor of 20.
              $$20\log_{10}(@{commas(r)}) \approx @{fix(20 * log10(r), 0)}\ \text{dB}$$
        takeaway: Dividing a common-mode signal by the rejection ratio gives the differential input that it imitates.
      - id: cmrr-from-mismatch
        title: Rejection with mismatched resistors
        skill: 4
        kind: chain
        variants:
          - {I: 1.0, T: 100, C: 5.0, p: 2}
          - {I: 0.40, T: 250, C: 10, p: 1}
          - {I: 2.0, T: 25, C: 4.0, p: 5}
        let:
          g: I / 0.05
          A: g * C
          M: C * p / 100 / (2 * T)
        prompt: |
          A pair of matched bipolar transistors has a @{I} mA tail source whose resistance is @{T} kΩ. The collector resistors average @{C} kΩ, but differ from each other by @{p}% of that. With the output taken **between** the collectors, what is the common-mode rejection ratio? Use $V_T = 25$ mV, and ignore base currents and $r_o$.
        number:
          answer: 20 * log10(A / M)
          decimals: 0
          unit: dB
          slips:
            - value: 20 * log10(g * T)
              why: That is the rejection at one collector. Between the two, only the mismatch leaves a common-mode output.
            - value: 20 * log10(A / M / 2)
              why: That sends the tail's whole change in current through each side. Each takes half.
            - value: 20 * log10(2 * A / M)
              why: That finds $g_m$ from the whole tail current, in place of one transistor's half.
        verify: 'net(a, b) = circuit([["V",1,0,a], ["V",2,0,b], ["VCCS",4,3,1,3,20*I], ["VCCS",5,3,2,3,20*I], ["R",3,0,T], ["R",4,0,C*(1+p/200)], ["R",5,0,C*(1-p/200)]]); d = net(0.5, -0.5); c = net(1, 1); near(10^(answer / 20), abs((d.v[4] - d.v[5]) / (c.v[4] - c.v[5])), 0.005)'
        steps:
          - title: Find the differential gain
            text: |
              Each transistor carries @{I / 2} mA, so its $g_m$ is @{g} mA/V.
              $$A_d = @{g} \times @{C} = @{A}$$
          - title: Find what a common-mode volt does to the currents
            text: |
              The emitters follow the bases, so the tail's resistance gets that volt. Each side takes half of the extra current.
              $$\frac{1}{2 \times @{T}} = @{1 / (2 * T)}\ \text{mA}$$
          - title: Find the part that fails to cancel
            text: |
              Equal currents flow in resistors that differ by @{C * p / 100} kΩ.
              $$A_{cm} = @{1 / (2 * T)} \times @{C * p / 100} = @{M}$$
          - title: Compare the gains in decibels
            text: |
              Both now refer to the output between the collectors.
              $$20\log_{10}\left(\frac{@{A}}{@{M}}\right) \approx @{fix(20 * log10(A / M), 0)}\ \text{dB}$$
        takeaway: With a differential output, common-mode gain needs both a finite tail resistance and a mismatch.
  - id: cascades-and-errors
    title: Cascades and Op-Amp Errors
    cards:
      - title: Every joint is a divider
        text: |
          Model each stage by its input resistance, its open-circuit gain and its output resistance. Wherever one part drives the next, only this fraction of the voltage gets across:
          $$\frac{R_\text{in}}{R_\text{out} + R_\text{in}}$$
          Multiply all the gains and all the fractions, including those at the source and the load.

          Two stages with gains of 10 are joined, with 1 kΩ of output resistance driving 4 kΩ. Together they give
          $$10 \times 0.8 \times 10 = 80$$
      - title: Two DC flaws of an op-amp
        text: |
          The **offset voltage** $V_{OS}$ acts as a small source in series with the noninverting input. Wherever the signal enters, the offset is amplified by $1 + R_f/R_1$.

          Each input also draws a **bias current** $I_B$. With the noninverting input grounded, the inverting input's share comes through the feedback path, and adds $I_BR_f$ to the output. A feedback capacitor would integrate that current instead.

          In this circuit, 1 mV and 100 nA give errors of 10 mV and 9 mV. For the worst case, add their sizes.
        figures:
          - alt: An op-amp has its noninverting input grounded, 10 kilohms from the signal to its inverting input and 90 kilohms of feedback.
            circuit: |
              terminal 0,0 v_i
              R 0,0 1,0 R1 10 kΩ
              opamp 1,0.25
              ground 1,0.5
              wire 1,0 1,-0.5
              R 1,-0.5 2,-0.5 R_f 90 kΩ
              wire 2,-0.5 2,0.25 2.5,0.25
              terminal 2.5,0.25 v_o
    problems:
      - id: two-stage-loading
        title: Gain of two stages from source to load
        skill: 5
        variants:
          - {S: 5, a: 20, A: 30, p: 6, b: 4, B: 20, q: 1, L: 3}
          - {S: 10, a: 30, A: 40, p: 8, b: 2, B: 25, q: 2, L: 8}
          - {S: 1, a: 9, A: 50, p: 5, b: 5, B: 12, q: 2, L: 3}
        let:
          u: a / (S + a)
          v: b / (p + b)
          w: L / (q + L)
        prompt: |
          A source with @{S} kΩ of resistance drives stage 1, which drives stage 2 and then a load of @{L} kΩ. The table gives open-circuit gains. What is the gain from the source's open-circuit voltage to the load?

          | Stage | $R_\text{in}$ | Gain | $R_\text{out}$ |
          |---|---|---|---|
          | 1 | @{a} kΩ | @{A} | @{p} kΩ |
          | 2 | @{b} kΩ | @{B} | @{q} kΩ |
        number:
          answer: A * B * u * v * w
          decimals: 0
          unit: V/V
          slips:
            - value: A * B
              why: That multiplies the open-circuit gains, as if nothing loaded anything.
            - value: A * B * u * w
              why: That allows for the source and the load, but not for stage 2 loading stage 1.
            - value: A * B * v
              why: That counts only the middle joint. The source and the load each form a divider too.
        verify: near(answer, circuit([["V",1,0,1], ["R",1,2,S], ["R",2,0,a], ["VCVS",3,0,2,0,A], ["R",3,4,p], ["R",4,0,b], ["VCVS",5,0,4,0,B], ["R",5,6,q], ["R",6,0,L]]).v[6])
        steps:
          - title: Find how much of the source gets in
            text: |
              Its resistance forms a divider with the input of stage 1.
              $$\frac{@{a}}{@{S} + @{a}} = @{u}$$
          - title: Do the same after each stage
            text: |
              Stage 1 drives the input of stage 2, and stage 2 drives the load.
              $$\frac{@{b}}{@{p} + @{b}} = @{v}$$
              $$\frac{@{L}}{@{q} + @{L}} = @{w}$$
          - title: Multiply along the chain
            text: |
              The open-circuit gains make @{A * B}, and each joint passes its fraction.
              $$@{A * B}(@{u})(@{v})(@{w}) = @{A * B * u * v * w}$$
        takeaway: A cascade has one more voltage divider than it has stages.
      - id: worst-case-offset
        title: Largest feedback resistor for an error budget
        skill: 6
        kind: chain
        variants:
          - {G: 9, V: 2.0, I: 200, E: 50}
          - {G: 4, V: 3.0, I: 50, E: 25}
          - {G: 19, V: 1.5, I: 80, E: 40}
        let:
          U: (G + 1) * V
        prompt: |
          An inverting amplifier has a gain of −@{G}, and its noninverting input is grounded directly. The op-amp has an offset of up to ±@{V} mV and a bias current of @{I} nA. With the signal at 0 V, the output must stay within @{E} mV of zero. What is the largest feedback resistor allowed?
        number:
          answer: 1000 * (E - U) / I
          decimals: 0
          unit: kΩ
          slips:
            - value: 1000 * (E - G * V) / I
              why: That amplifies the offset by the signal's gain. It acts at the noninverting input, where the gain is one more.
            - value: 1000 * E / I
              why: That gives the whole budget to the bias current, leaving none for the offset voltage.
        verify: near(E / 1000, circuit([["V",1,0,V/1000], ["R",2,0,answer/G], ["R",2,3,answer], ["I",2,0,I*1e-6], ["OPAMP",1,2,3]]).v[3])
        steps:
          - title: Find the error that resistor size cannot change
            text: |
              The offset sees a noninverting amplifier, whose gain is $1 + R_f/R_1$.
              $$(1 + @{G})(@{V}) = @{U}\ \text{mV}$$
          - title: See what is left of the budget
            text: |
              The offset may have either sign, so in the worst case the two errors add.
              $$@{E} - @{U} = @{E - U}\ \text{mV}$$
          - title: Limit the bias current's drop to that
            text: |
              The bias current flows through $R_f$, and millivolts over microamperes gives kilohms.
              $$R_f = \frac{@{E - U}}{@{I / 1000}} = @{1000 * (E - U) / I}\ \text{k}\Omega$$
        takeaway: Offset error depends on the ratio of the resistors, and bias-current error on their size.
      - id: best-stage-order
        title: The best order for three stages
        skill: 5
        kind: chain
        prompt: |
          These three stages must carry a small signal from a 100 kΩ source to a 100 Ω load. The table gives open-circuit gains. Order them from source to load for the largest output.

          | Stage | $R_\text{in}$ | Gain | $R_\text{out}$ |
          |---|---|---|---|
          | P | 10 kΩ | 1 | 20 Ω |
          | Q | 10 kΩ | 80 | 2 kΩ |
          | R | 900 kΩ | 5 | 5 kΩ |
        order:
          - text: Stage R
            why: It takes 90% of the source's voltage, where either other stage would take about 9%.
          - text: Stage Q
            why: In the middle, it faces neither the weak source nor the heavy load.
          - text: Stage P
            why: It adds no gain, but it alone can drive 100 Ω without losing most of the signal.
        verify: 'P = [10, 0.02]; Q = [10, 2]; R = [900, 5]; t(a, b, c) = a[1] / (100 + a[1]) * b[1] / (a[2] + b[1]) * c[1] / (b[2] + c[1]) * 0.1 / (c[2] + 0.1); t(R, Q, P) > max(t(R, P, Q), t(P, Q, R), t(P, R, Q), t(Q, P, R), t(Q, R, P))'
        steps:
          - title: Decide what the order can change
            text: |
              The open-circuit gains multiply to 400 in any order. Only the four dividers differ, and the two at the ends can lose the most.
          - title: Protect each end
            text: |
              At the source, R passes 90% against 9% for the others. At the load, P passes 83% against less than 5%.
          - title: Check the joints in between
            text: |
              With Q in the middle, they pass 67% and 83%. No other order can make up for a tenfold loss at an end.
              $$\begin{aligned} &400(0.9)(0.667)(0.833)^2 \\ &\approx 167 \end{aligned}$$
        takeaway: Put the highest input resistance at a weak source and the lowest output resistance at a heavy load.
      - id: buffer-between-stages
        title: What a buffer between stages is worth
        skill: 5
        kind: chain
        variants:
          - {C: 10, p: 1.0, b: 99, r: 25}
          - {C: 20, p: 2.5, b: 79, r: 50}
          - {C: 12, p: 0.50, b: 119, r: 20}
        let:
          E: p + r / 1000
          R: (b + 1) * E
          u: p / (C + p)
          v: R / (C + R) * p / E
        prompt: |
          A stage with an output resistance of @{C} kΩ drives one with an input resistance of @{p} kΩ. An emitter follower with $\beta = @{b}$ and $r_e = @{r}$ Ω is inserted between them. Ignoring its bias network and $r_o$, by what factor does the overall gain grow?
        number:
          answer: v / u
          decimals: 1
          slips:
            - value: 1 / u
              why: That treats the follower as a perfect buffer. It still loads the first stage a little, and its gain is below 1.
            - value: p / E
              why: That is the follower's own gain. Its benefit is that it lightens the load on the first stage.
        verify: near(answer * p / (C + p), circuit([["V",1,0,1], ["R",1,2,C], ["R",2,3,(b+1)*r/1000], ["CCCS",0,3,3,b], ["R",3,0,p]]).v[3])
        steps:
          - title: Find what crosses the joint without the follower
            text: |
              The second stage loads the first heavily.
              $$\frac{@{p}}{@{C} + @{p}} \approx @{fix(u, 4)}$$
          - title: Find the follower's output resistance
            text: |
              Unloaded, it copies the first stage's open-circuit voltage. It divides that stage's resistance by $\beta + 1$, and adds $r_e$.
              $$\frac{@{C}}{@{b + 1}} + @{r / 1000} = @{C / (b + 1) + r / 1000}\ \text{k}\Omega$$
          - title: Find what crosses the joint now
            text: |
              This much smaller resistance drives the second stage.
              $$\frac{@{p}}{@{C / (b + 1) + r / 1000} + @{p}} \approx @{fix(v, 4)}$$
          - title: Compare the two
            text: |
              Everything else in the chain is unchanged.
              $$\frac{@{fix(v, 4)}}{@{fix(u, 4)}} \approx @{fix(v / u, 1)}$$
        takeaway: A follower has no voltage gain of its own, but it can recover gain that loading would lose.
      - id: integrator-drift
        title: How soon an idle integrator saturates
        skill: 6
        kind: chain
        variants:
          - {R: 10, C: 0.10, V: 2.0, I: 50, S: 12}
          - {R: 50, C: 0.22, V: 3.0, I: 40, S: 10}
          - {R: 20, C: 0.47, V: 5.0, I: 150, S: 13}
        let:
          J: 1000 * V / R
        prompt: |
          The integrator's input is grounded, and its output starts at 0 V. The op-amp has an offset of up to ±@{V} mV and a bias current of @{I} nA, and saturates at ±@{S} V. In the worst case, how long does the output take to saturate?
        figures:
          - alt: An op-amp has its noninverting input grounded, @{R} kilohms from zero volts to its inverting input and a feedback capacitor of @{C} microfarads.
            circuit: |
              terminal 0,0 0 V
              R 0,0 1,0 @{R} kΩ
              opamp 1,0.25
              ground 1,0.5
              wire 1,0 1,-0.5
              C 1,-0.5 2,-0.5 @{C} μF
              wire 2,-0.5 2,0.25 2.5,0.25
              terminal 2.5,0.25 v_o
        number:
          answer: 1000 * C * S / (I + J)
          decimals: 1
          unit: s
          slips:
            - value: 1000 * C * S / J
              why: That counts only the offset. The bias current also comes through the capacitor.
            - value: 1000 * C * S / I
              why: That counts only the bias current. The offset appears across the resistor and drives a current too.
            - value: 1000 * C * S / abs(J - I)
              why: That lets the two currents oppose. The offset may have either sign, so they can add.
        verify: near(ode(f(t, y) = (V * 1e-3 / (R * 1e3) + I * 1e-9) / (C * 1e-6), 0, 0, answer), S)
        steps:
          - title: Find what the offset does to the resistor
            text: |
              Feedback holds the inverting input at the offset voltage rather than at zero, so the resistor carries a steady current.
              $$\frac{@{V}\ \text{mV}}{@{R}\ \text{k}\Omega} = @{J}\ \text{nA}$$
          - title: Total the current in the capacitor
            text: |
              It is the only path that can supply both this and the bias current. At worst they flow the same way.
              $$@{J} + @{I} = @{I + J}\ \text{nA}$$
          - title: Time the ramp
            text: |
              Reaching @{S} V takes a charge of $CV$, and microcoulombs over microamperes gives seconds.
              $$t = \frac{@{C} \times @{S}}{@{(I + J) / 1000}} \approx @{fix(1000 * C * S / (I + J), 1)}\ \text{s}$$
        takeaway: Without DC feedback, an integrator turns any offset or bias current into a ramp.
