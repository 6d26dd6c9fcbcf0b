skills:
  - Find a transistor's small-signal parameters from its bias
  - Turn a stage into its small-signal equivalent circuit
  - Find the gain of a common-emitter or common-source stage
  - Predict how degeneration changes the gain
  - Find a follower's gain and output resistance
  - Choose the configuration that suits a source and a load
lessons:
  - id: small-signal-models
    title: Small-Signal Models
    cards:
      - title: Bias sets the slope
        text: |
          For small changes about its bias point, a transistor is a current source $g_mv$ controlled by its input voltage $v$. The **transconductance** of a bipolar transistor is
          $$g_m = \frac{I_C}{V_T}$$
          With $V_T = 25$ mV, 1 mA gives 40 mA/V.

          For a saturated MOSFET with $k = \mu C_{ox}(W/L)$,
          $$g_m = \frac{2I_D}{V_{OV}} = \sqrt{2kI_D}$$
          At 1 mA and 0.5 V of overdrive, that is only 4 mA/V.
      - title: Three resistances
        text: |
          A bipolar transistor's base draws signal current, so it shows a resistance $r_\pi = \beta/g_m$. The emitter carries $\beta + 1$ times that current for the same voltage, so it shows $r_e = r_\pi/(\beta + 1)$, a little under $1/g_m$. A MOSFET's gate is simply open.

          The output current also creeps up with output voltage. That adds $r_o = V_A/I_C$ across the current source, where $V_A$ is the Early voltage. For a MOSFET, $r_o = 1/(\lambda I_D)$.
        figures:
          - alt: The hybrid-pi model has r pi from base to emitter, and a controlled current source beside r o from collector to emitter.
            circuit: |
              terminal 0,0 B
              wire 0,0 0.5,0
              R 0.5,0 0.5,1 r_π [left]
              depI 1.75,0 1.75,1 g_m v [left]
              R 2.5,0 2.5,1 r_o [right]
              wire 1.75,0 3,0
              terminal 3,0 C
              wire 0,1 2.5,1
              terminal 0,1 E
      - title: Keep only what changes
        text: |
          The small-signal circuit describes changes alone. A DC supply's voltage never changes, so it becomes a **ground**. A DC current source's current never changes, so it becomes an **open circuit**. A large capacitor keeps a steady voltage, so it becomes a **short circuit**.

          A bias divider of 60 kΩ and 30 kΩ therefore appears as 20 kΩ to ground.

          To find the resistance at a terminal, apply a test voltage and total the currents that it causes, including that of any controlled source.
    problems:
      - id: four-resistances
        title: Four resistances at one bias point
        skill: 1
        variants:
          - {I: 0.50, b: 49, A: 60}
          - {I: 0.25, b: 99, A: 50}
        let:
          g: I / 0.025
          r: 25 / I
        prompt: |
          A bipolar transistor has $I_C = @{I}$ mA, $\beta = @{b}$ and an Early voltage of @{A} V, which is far above $V_{CE}$. With $V_T = 25$ mV, match each quantity to its value.
        match:
          - left: $1/g_m$
            right: '@{r} Ω'
            why: It is the thermal voltage over the collector current.
          - left: $r_\pi$
            right: '@{b * r / 1000} kΩ'
            why: The base takes $\beta$ times less current than the collector for the same voltage.
          - left: $r_e$
            right: '@{b * r / (b + 1)} Ω'
            why: The emitter carries slightly more current than the collector, so this is slightly below $1/g_m$.
          - left: $r_o$
            right: '@{A / I} kΩ'
            why: It is the Early voltage over the collector current.
        steps:
          - title: Start from the bias current
            text: |
              The exponential's slope is $I_C/V_T$, and millivolts over milliamperes gives ohms.
              $$\frac{1}{g_m} = \frac{25}{@{I}} = @{r}\ \Omega$$
          - title: View the input junction from each end
            text: |
              The base current is $\beta$ times smaller than the collector's, and the emitter carries $\beta + 1$ base currents.
              $$r_\pi = @{b} \times @{r} = @{b * r}\ \Omega$$
              $$r_e = \frac{@{b * r}}{@{b + 1}} = @{b * r / (b + 1)}\ \Omega$$
          - title: Look in at the collector
            text: |
              Only the Early effect lets the collector's voltage change its current.
              $$r_o = \frac{@{A}}{@{I}} = @{A / I}\ \text{k}\Omega$$
        takeaway: All of a bipolar transistor's small-signal resistances are inversely proportional to its bias current.
      - id: what-the-signal-sees
        title: Reducing a stage to its signal circuit
        skill: 2
        prompt: |
          The supply is ideal, and the capacitor is very large. Which statement describes this stage's small-signal equivalent circuit?
        figures:
          - alt: R1 from the supply and R2 to ground bias an npn transistor. R C runs from its collector to the supply. R E and a capacitor both run from its emitter to ground.
            circuit: |
              rail 0.75,0 V_{CC}
              wire 0,0 1.5,0
              R 0,0 0,1.5 R1 [left]
              R 0,1.5 0,3 R2 [left]
              wire 0,1.5 1,1.5
              R 1.5,0 1.5,1 R_C
              NPN 1.5,1.5
              R 1.5,2 1.5,3 R_E [left]
              wire 1.5,2 2.25,2
              C 2.25,2 2.25,3
              wire 0,3 2.25,3
              ground 0.75,3
        choice:
          right: $R_1 \parallel R_2$ loads the base, and $R_E$ drops out
          wrong:
            - text: $R_1 + R_2$ loads the base, and $R_E$ drops out
              why: They are in series for the supply's DC current. Seen from the base, each is a separate path to signal ground.
            - text: $R_2$ alone loads the base, and $R_E$ drops out
              why: That treats the supply as an open circuit. A fixed voltage is a signal ground, so $R_1$ loads the base too.
            - text: $R_1 \parallel R_2$ loads the base, and $R_E$ stays in
              why: That treats the capacitor as open, as it is for bias. For signals it shorts the emitter to ground.
        steps:
          - title: Find the nodes whose voltage cannot change
            text: |
              The supply is fixed, and the large capacitor holds the emitter steady. Both are grounds for the signal.
          - title: Redraw the base resistors
            text: |
              Each now runs from the base to ground, so they are in parallel with each other and with $r_\pi$.
          - title: Redraw the emitter resistor
            text: |
              Both of its ends are signal grounds, so it carries no signal current. It sets the bias but has no part in the gain.
        takeaway: For signals, the supply and every bypassed node are the same point as ground.
      - id: gm-after-resizing
        title: Transconductance after a redesign
        skill: 1
        variants:
          - {g: 2.0, w: 8, c: 2}
          - {g: 1.5, w: 2, c: 4.5}
          - {g: 3.0, w: 8, c: 0.5}
        prompt: |
          A saturated square-law MOSFET has $g_m = @{g}$ mA/V. Its width is multiplied by @{w} at the same length, and its bias is adjusted to give @{c} times the original drain current. What is its new $g_m$?
        choice:
          show: '@{fix(it, 1)} mA/V'
          right: {value: g * sqrt(w * c)}
          wrong:
            - value: g * c
              why: That scales with current alone, as for a bipolar transistor. The MOSFET's overdrive has changed too.
            - value: g * w
              why: That keeps the original overdrive, which would multiply the current by @{w}.
            - value: g * w * c
              why: That multiplies by both factors, but they sit under a square root.
        verify: u = root(f(s) = w * g * s^2 / 2 - c * g / 2, 0, 10); near(answer, slope(h(s) = w * g * s^2 / 2, u), 1e-4)
        steps:
          - title: Find how the overdrive changes
            text: |
              The current follows width times overdrive squared, so the overdrive is multiplied by
              $$\sqrt{\frac{@{c}}{@{w}}} = @{sqrt(c / w)}$$
          - title: Scale the slope of the square law
            text: |
              Since $g_m = kV_{OV}$, it follows the width and the overdrive together.
              $$@{g} \times @{w} \times @{sqrt(c / w)} = @{g * sqrt(w * c)}\ \text{mA/V}$$
          - title: Check with the form that leaves out the overdrive
            text: |
              From $g_m = \sqrt{2kI_D}$, the factor should be $\sqrt{@{w} \times @{c}} = @{sqrt(w * c)}$, which agrees.
        takeaway: A MOSFET's transconductance follows the square root of its width times its current.
      - id: bias-for-input-resistance
        title: Most current for a given input resistance
        skill: 1
        kind: chain
        variants:
          - {A: 60, B: 30, R: 4.0, b: 120}
          - {A: 120, B: 40, R: 10, b: 150}
          - {A: 30, B: 15, R: 2.0, b: 200}
        let:
          P: parallel(A, B)
          r: P * R / (P - R)
        prompt: |
          A common-emitter stage has a fully bypassed emitter, and a base divider of @{A} kΩ to the supply and @{B} kΩ to ground. Its input resistance, divider included, must be at least @{R} kΩ. With $\beta = @{b}$ and $V_T = 25$ mV, what is the largest collector current allowed?
        number:
          answer: 0.025 * b / r
          decimals: 2
          unit: mA
          slips:
            - value: 0.025 * b / R
              why: That makes $r_\pi$ itself @{R} kΩ. The divider in parallel would then pull the total too low.
            - value: 0.025 * b * (1 / R - 1 / (A + B))
              why: That puts the divider's resistors in series. For signals, both lead to ground.
        verify: near(R, circuit([["I",0,1,1], ["R",1,0,A], ["R",1,0,B], ["VCCS",1,0,1,0,answer/0.025/b]]).v[1])
        steps:
          - title: Find what the divider does to the signal
            text: |
              The supply is a signal ground, so the two resistors are in parallel.
              $$@{A} \parallel @{B} = @{P}\ \text{k}\Omega$$
          - title: Find the least that the base may present
            text: |
              Parallel conductances add, so $1/r_\pi$ may be at most $1/@{R} - 1/@{P}$.
              $$r_\pi = \frac{@{P} \times @{R}}{@{P} - @{R}} = @{r}\ \text{k}\Omega$$
          - title: Convert that to a bias current
            text: |
              Since $r_\pi = \beta V_T/I_C$, any more current would lower it.
              $$I_C = \frac{@{b} \times 0.025}{@{r}} = @{fix(0.025 * b / r, 2)}\ \text{mA}$$
        takeaway: More bias current buys transconductance at the price of input resistance.
      - id: resistance-with-gate-divider
        title: Resistance of a self-driven MOSFET
        skill: 2
        kind: chain
        variants:
          - {A: 30, B: 10, g: 0.90}
          - {A: 40, B: 10, g: 1.9}
          - {A: 15, B: 5, g: 1.8}
        let:
          f: B / (A + B)
          G: 1 / (A + B) + g * f
        prompt: |
          A bias current, not shown, keeps the transistor saturated with $g_m = @{g}$ mA/V. Ignoring $r_o$, what small-signal resistance is seen from terminal X to ground?
        figures:
          - alt: Terminal X is the drain of an NMOS transistor with a grounded source. A @{A} kilohm resistor joins X to the gate, and @{B} kilohms joins the gate to ground.
            circuit: |
              wire 0,0 2,0
              terminal 2,0 X
              R 0,0 0,1 @{A} kΩ [left]
              R 0,1 0,2 @{B} kΩ [left]
              wire 0,1 0.75,1
              NMOS 1.25,1
              wire 1.25,0 1.25,0.5
              wire 1.25,1.5 1.25,2 0,2
              ground 0.5,2
        number:
          answer: 1 / G
          decimals: 2
          unit: kΩ
          slips:
            - value: A + B
              why: That switches off the controlled source. The test voltage reaches the gate, so the transistor draws current too.
            - value: 1 / (g + 1 / (A + B))
              why: That gives the gate the whole test voltage. The divider passes only part of it.
            - value: 1 / (g * f)
              why: That counts the transistor's current but not the divider's own.
        verify: near(answer, circuit([["I",0,1,1], ["R",1,2,A], ["R",2,0,B], ["VCCS",1,0,2,0,g]]).v[1])
        steps:
          - title: Apply a test voltage and follow it to the gate
            text: |
              The model is linear, so take 1 V at X. The gate draws no current, so the divider gives it
              $$\frac{@{B}}{@{A} + @{B}} = @{f}\ \text{V}$$
          - title: Total the currents drawn from the terminal
            text: |
              One runs through the divider, and the controlled source takes $g_mv_{gs}$.
              $$\frac{1}{@{A + B}} + @{g} \times @{f} = @{G}\ \text{mA}$$
          - title: Divide voltage by current
            text: |
              The transistor makes the result far smaller than the divider alone.
              $$R = \frac{1}{@{G}} = @{fix(1 / G, 2)}\ \text{k}\Omega$$
        takeaway: A controlled source that is driven by its own terminal voltage behaves as a resistance.
  - id: gain-stages
    title: Gain and Degeneration
    cards:
      - title: Transconductance times resistance
        text: |
          A **common-emitter** or **common-source** stage turns its input voltage into a current, and pulls that current through everything joined to the output:
          $$A_v = -g_m(R_C \parallel R_L \parallel r_o)$$
          The minus sign says that a rising input pulls the output down. With 20 mA/V, and 6 kΩ in parallel with 3 kΩ, the gain is −40.

          If the source has resistance, only the fraction $R_\text{in}/(R_\text{sig} + R_\text{in})$ of its voltage reaches the input.
        figures:
          - alt: A controlled current source pulls current from the output node through R C and R L in parallel.
            circuit: |
              depI 0.5,0 0.5,1 g_m v [left]
              R 1.25,0 1.25,1 R_C [right]
              R 2.25,0 2.25,1 R_L [right]
              wire 0.5,0 2.75,0
              terminal 2.75,0 v_o
              wire 0.5,1 2.25,1
              ground 1.25,1
      - title: Degeneration trades gain for control
        text: |
          An **unbypassed** emitter or source resistor takes part of the input, leaving less to drive the transistor. For a MOSFET with drain resistance $R_D$,
          $$A_v = -\frac{g_mR_D}{1 + g_mR_S}$$
          With 5 mA/V, 4 kΩ and 0.2 kΩ, the gain falls from −20 to −10, and depends less on $g_m$.

          A bipolar stage behaves the same way when $\beta$ is large. Its emitter resistor also raises the resistance at the base, to $r_\pi + (\beta + 1)R_E$.
    problems:
      - id: loaded-common-source
        title: Gain of a loaded MOSFET stage
        skill: 3
        variants:
          - {I: 0.50, O: 0.25, D: 12, L: 20, r: 30}
          - {I: 1.0, O: 0.40, D: 6.0, L: 15, r: 60}
          - {I: 0.30, O: 0.20, D: 20, L: 30, r: 60}
        let:
          g: 2 * I / O
          R: parallel(D, L, r)
        prompt: |
          A common-source stage has a grounded source, and is biased at @{I} mA with @{O} V of overdrive. It has $r_o = @{r}$ kΩ, a @{D} kΩ drain resistor and a capacitor-coupled load of @{L} kΩ. What is its midband gain from gate to load, with its sign?
        number:
          answer: -g * R
          decimals: 1
          unit: V/V
          slips:
            - value: -g * R / 2
              why: That takes $g_m$ as $I_D/V_{OV}$. The slope of a square law is twice that.
            - value: -g * parallel(D, L)
              why: That leaves out $r_o$, which takes a share of the signal current.
            - value: g * R
              why: The stage inverts. More gate voltage means more current and a lower drain.
        verify: m = slope(f(u) = I * (u / O)^2, O); near(answer, circuit([["V",1,0,1], ["VCCS",2,0,1,0,m], ["R",2,0,D], ["R",2,0,L], ["R",2,0,r]]).v[2], 1e-4)
        steps:
          - title: Find the transconductance
            text: |
              For a square law it is twice the current over the overdrive.
              $$g_m = \frac{2 \times @{I}}{@{O}} = @{g}\ \text{mA/V}$$
          - title: Collect every path from the drain to signal ground
            text: |
              The supply counts as ground, and the coupling capacitor as a short.
              $$@{D} \parallel @{L} \parallel @{r} = @{R}\ \text{k}\Omega$$
          - title: Pull the signal current through that resistance
            text: |
              A rising gate draws more current and lowers the drain.
              $$A_v = -@{g} \times @{R} = @{-g * R}$$
        takeaway: A stage's gain is its transconductance times all the resistance at its output node.
      - id: bypass-fails
        title: Gain after a capacitor fails
        skill: 4
        variants:
          - {A: 24, g: 4.0, S: 0.50}
          - {A: 30, g: 5.0, S: 0.80}
          - {A: 18, g: 2.0, S: 1.5}
        let:
          k: g * S
        prompt: |
          With its source resistor fully bypassed, this stage has a gain of −@{A}. The transistor has $g_m = @{g}$ mA/V. What does the gain become if the capacitor fails open? Ignore $r_o$ and the body effect.
        figures:
          - alt: An NMOS stage has R D at its drain, and @{S} kilohms in parallel with a capacitor from its source to ground.
            circuit: |
              rail 1,0 V_{DD}
              R 1,0 1,1 R_D [left]
              NMOS 1,1.5
              terminal 0.5,1.5 v_i
              wire 1,1 1.75,1
              terminal 1.75,1 v_o
              R 1,2 1,3 @{S} kΩ [left]
              wire 1,2 1.75,2
              C 1.75,2 1.75,3
              wire 1,3 1.75,3
              ground 1,3
        choice:
          show: '$@{fix(it, 1)}$'
          right: {value: -A / (1 + k)}
          wrong:
            - value: -A / k
              why: That is $-R_D/R_S$, which gives the resistor the whole input. It needs $g_mR_S$ to be far above 1.
            - value: -A
              why: The bias is unchanged, but the source is no longer held still, so less of the input drives the transistor.
            - value: -A * k / (1 + k)
              why: That uses the source resistor's share of the input. The drain current follows the gate-source share.
        verify: near(answer, circuit([["V",1,0,1], ["VCCS",2,3,1,3,g], ["R",2,0,A/g], ["R",3,0,S]]).v[2])
        steps:
          - title: Decide what the failure leaves alone
            text: |
              The capacitor never carried DC, so the bias and $g_m$ are the same. The output is still −@{A} times $v_{gs}$.
          - title: Split the input between transistor and resistor
            text: |
              The signal current $g_mv_{gs}$ now flows in the resistor, so $v_i = v_{gs}(1 + g_mR_S)$.
              $$1 + @{g} \times @{S} = @{1 + k}$$
          - title: Scale the gain
            text: |
              It now takes @{1 + k} times the input to make the same $v_{gs}$.
              $$A_v = -\frac{@{A}}{@{1 + k}} = @{fix(-A / (1 + k), 1)}$$
        takeaway: An unbypassed source resistor divides the gain by one plus the transconductance times that resistance.
      - id: gain-from-dc-readings
        title: Output signal from a DC reading
        skill: 3
        kind: chain
        variants:
          - {V: 9.0, C: 5.0, u: 3.0, n: 3}
          - {V: 12, C: 7.5, u: 2.0, n: 2}
          - {V: 5.0, C: 3.0, u: 4.0, n: 4}
        let:
          A: (V - C) / 0.025
        prompt: |
          A common-emitter stage on @{V} V has a fully bypassed emitter, and its collector rests at @{C} V. A capacitor couples it to a load of @{n} times the collector resistor. What peak signal reaches the load when the base signal is @{u} mV peak? Use the small-signal model with $V_T = 25$ mV, and ignore $r_o$.
        number:
          answer: A * u * n / (n + 1)
          decimals: 0
          unit: mV
          slips:
            - value: A * u
              why: That is the unloaded output. The load takes no DC, but it does take signal current.
            - value: C / 0.025 * u * n / (n + 1)
              why: That uses the collector's voltage. The gain depends on the drop across the collector resistor.
        verify: m = slope(f(w) = (V - C) / 2.2 * exp(w / 25), 0) * 1000; near(-answer, circuit([["V",1,0,u], ["VCCS",2,0,1,0,m], ["R",2,0,2.2], ["R",2,0,2.2*n]]).v[2], 1e-4)
        steps:
          - title: Write the unloaded gain in terms of the bias
            text: |
              Its size is $g_mR_C = I_CR_C/V_T$. The product $I_CR_C$ is the resistor's DC drop, so neither value is needed alone.
              $$\frac{@{V} - @{C}}{0.025} = @{A}$$
          - title: Allow for the load
            text: |
              In parallel with $@{n}R_C$, the collector resistor shrinks to $@{frac(n, n + 1)}$ of its value, and so does the gain.
              $$@{A} \times \frac{@{n}}{@{n + 1}} = @{A * n / (n + 1)}$$
          - title: Apply the input
            text: |
              The output is inverted, with a peak of
              $$@{A * n / (n + 1)} \times @{u} = @{A * u * n / (n + 1)}\ \text{mV}$$
        takeaway: A common-emitter stage's unloaded gain is the DC drop across its collector resistor over the thermal voltage.
      - id: split-emitter-resistor
        title: How much to leave unbypassed
        skill: 4
        kind: chain
        variants:
          - {I: 0.50, C: 10, L: 15, A: 20}
          - {I: 1.0, C: 6.0, L: 12, A: 25}
          - {I: 2.5, C: 2.0, L: 6.0, A: 15}
        let:
          R: 1000 * parallel(C, L)
          r: 25 / I
        prompt: |
          A common-emitter stage runs at @{I} mA, with a @{C} kΩ collector resistor and a capacitor-coupled @{L} kΩ load. How much of its emitter resistance must be left **unbypassed** for a gain of −@{A} from base to load? Use $V_T = 25$ mV, and ignore base current and $r_o$.
        number:
          answer: R / A - r
          decimals: 0
          unit: Ω
          slips:
            - value: R / A
              why: That is the total needed in the emitter path, of which the transistor's own $1/g_m$ supplies part.
            - value: 1000 * C / A - r
              why: That leaves out the load, which lowers the resistance at the collector.
        verify: near(-A, circuit([["V",1,0,1], ["VCCS",2,3,1,3,I/0.025], ["R",2,0,C], ["R",2,0,L], ["R",3,0,answer/1000]]).v[2])
        steps:
          - title: Find the resistance that the collector drives
            text: |
              For signals, the collector resistor and the load are in parallel.
              $$@{C} \parallel @{L} = @{R / 1000}\ \text{k}\Omega$$
          - title: Treat the gain as a ratio of resistances
            text: |
              One signal current flows in both collector and emitter, and the input appears across $1/g_m + R_E$. That sum must be
              $$\frac{@{R}}{@{A}} = @{R / A}\ \Omega$$
          - title: Subtract what the transistor provides
            text: |
              Its own part is $1/g_m = V_T/I_C$.
              $$R_E = @{R / A} - \frac{25}{@{I}} = @{R / A - r}\ \Omega$$
        takeaway: A degenerated stage's gain is the collector's total resistance over the emitter path's total resistance.
      - id: degeneration-with-weak-source
        title: Degeneration behind a weak source
        skill: 4
        kind: chain
        variants:
          - {S: 8.0, E: 100, I: 1.0, b: 100, C: 5.0}
          - {S: 20, E: 200, I: 0.50, b: 120, C: 8.0}
          - {S: 4.0, E: 50, I: 2.0, b: 160, C: 3.0}
        let:
          r: 0.025 * b / I
          R: r + (b + 1) * E / 1000
        prompt: |
          A network that is not shown biases this stage at $I_C = @{I}$ mA, with $\beta = @{b}$. What is $v_o/v_s$, with its sign? Use $V_T = 25$ mV, and ignore $r_o$ and the bias network.
        figures:
          - alt: The signal v s reaches an npn base through @{S} kilohms. The emitter has an unbypassed @{E} ohms, and the collector, which is the output, has @{C} kilohms to the supply.
            circuit: |
              rail 1.5,0 V_{CC}
              R 1.5,0 1.5,1 @{C} kΩ
              NPN 1.5,1.5
              terminal 0,1.5 v_s
              R 0,1.5 1,1.5 @{S} kΩ
              wire 1.5,1 2.25,1
              terminal 2.25,1 v_o
              R 1.5,2 1.5,3 @{E} Ω
              ground 1.5,3
        number:
          answer: -b * C / (S + R)
          decimals: 1
          unit: V/V
          slips:
            - value: -b * C / R
              why: That is the gain from the base. Part of $v_s$ is lost in the @{S} kΩ resistor.
            - value: -b * C / R * r / (S + r)
              why: That divides the input using $r_\pi$ alone. The emitter resistor raises the resistance at the base.
            - value: -b * C / (S + r + E / 1000)
              why: That passes only the base current through the emitter resistor, which carries $\beta + 1$ times as much.
        verify: near(answer, circuit([["V",1,0,1], ["R",1,2,S], ["R",2,3,b*0.025/I], ["VCCS",4,3,2,3,I/0.025], ["R",3,0,E/1000], ["R",4,0,C]]).v[4])
        steps:
          - title: Find the resistance looking into the base
            text: |
              Here $r_\pi = \beta V_T/I_C$ is @{r} kΩ. The emitter resistor carries @{b + 1} base currents, so it looks that many times larger.
              $$@{r} + @{b + 1} \times @{E / 1000} = @{R}\ \text{k}\Omega$$
          - title: Write the input in terms of the base current
            text: |
              That current flows through the source's resistance as well.
              $$v_s = (@{S} + @{R})\,i_b = @{S + R}\,i_b$$
          - title: Write the output in the same terms and divide
            text: |
              The collector pulls $\beta i_b$ through its resistor, and $i_b$ cancels.
              $$\frac{v_o}{v_s} = -\frac{@{b} \times @{C}}{@{S + R}} \approx @{fix(-b * C / (S + R), 1)}$$
        takeaway: Degeneration lowers the gain from the base, but wins some back by loading the source less.
  - id: followers-and-choices
    title: Followers and the Choice of Stage
    cards:
      - title: A follower is a buffer
        text: |
          An emitter or source **follower** copies its input voltage through a small resistance, about $1/g_m$. That forms a divider with the total resistance $R$ at the output:
          $$A_v = \frac{R}{R + 1/g_m}$$
          With $1/g_m = 50$ Ω and $R = 950$ Ω, the gain is 0.95.

          A bipolar follower also passes on its source's resistance, divided by $\beta + 1$. With $r_e = V_T/I_E$, looking into the emitter shows
          $$r_e + \frac{R_\text{sig}}{\beta + 1}$$
        figures:
          - alt: An npn transistor has its collector at the supply, its input at the base and its output across an emitter resistor.
            circuit: |
              rail 1,0 V_{CC}
              NPN 1,0.5
              terminal 0.5,0.5 v_i
              R 1,1 1,2 R [left]
              wire 1,1 1.75,1
              terminal 1.75,1 v_o
              ground 1,2
      - title: Three ways to connect one transistor
        text: |
          | Common | Gain | Input R | Output R |
          |---|---|---|---|
          | Emitter | High, inverted | Medium | High |
          | Base | High | Low | High |
          | Collector | Near 1 | High | Low |

          The common-collector stage is the follower. A **common-base** stage takes its input at the emitter, where it shows only about $1/g_m$, and passes that current on to the collector. Its gain from emitter to collector is $+g_mR_C$.

          A voltage source wants a high input resistance. A cable wants one equal to its own impedance, to prevent reflections.
    problems:
      - id: stage-for-the-job
        title: A stage for each job
        skill: 6
        prompt: |
          Match each job to the single bipolar stage that suits it best.
        match:
          - left: Hold a 20 kΩ sensor's voltage steady across a varying load
            right: Emitter follower
            why: It draws little from the sensor, and its low output resistance makes the load matter little.
          - left: Terminate a 50 Ω cable and amplify without inverting
            right: Common base
            why: Its input resistance is only tens of ohms, and its output is in phase with its input.
          - left: Get the most inverting gain from a 1 kΩ source
            right: Common emitter, bypassed
            why: It has both current gain and voltage gain, with no signal lost across an emitter resistor.
          - left: Get a gain near −5 that barely depends on bias
            right: Common emitter, degenerated
            why: An unbypassed emitter resistor makes the gain close to a ratio of two resistors.
        steps:
          - title: Sort the jobs by the sign of the gain
            text: |
              Only a common-emitter stage inverts, so its two forms take the two inverting jobs.
          - title: Separate high gain from steady gain
            text: |
              Bypassed, the gain is $-g_mR_C$, which is large but follows the bias current. Degenerated, it approaches $-R_C/R_E$.
          - title: Assign the rest by their resistances
            text: |
              An emitter shows a low resistance. As the input of a common-base stage it terminates a cable, and as the output of a follower it drives a varying load.
        takeaway: Choose a configuration by where its low-resistance terminal should face, and by the sign of the gain.
      - id: source-follower-gain
        title: Gain of a loaded source follower
        skill: 5
        variants:
          - {I: 1.0, O: 0.50, S: 3.0, L: 1.5}
          - {I: 2.0, O: 0.40, S: 2.0, L: 3.0}
          - {I: 0.50, O: 0.50, S: 6.0, L: 2.0}
        let:
          r: O / (2 * I)
          R: parallel(S, L)
        prompt: |
          A source follower is biased at @{I} mA with @{O} V of overdrive. It has a @{S} kΩ source resistor and a capacitor-coupled @{L} kΩ load. What is its gain from gate to load? Ignore $r_o$ and the body effect.
        number:
          answer: R / (R + r)
          decimals: 2
          unit: V/V
          slips:
            - value: S / (S + r)
              why: That is the gain without the load, which is in parallel with the source resistor.
            - value: R / r
              why: That puts the whole input across gate and source, but the output subtracts from it.
            - value: '1'
              why: A follower approaches 1 only when its load is far larger than $1/g_m$.
        verify: near(answer, circuit([["V",1,0,1], ["VCCS",0,2,1,2,2*I/O], ["R",2,0,S], ["R",2,0,L]]).v[2])
        steps:
          - title: Find the resistance behind the output
            text: |
              Looking into the source shows $1/g_m$, and $g_m = 2I_D/V_{OV}$.
              $$\frac{1}{g_m} = \frac{@{O}}{2 \times @{I}} = @{r}\ \text{k}\Omega$$
          - title: Find the resistance that it drives
            text: |
              The coupling capacitor puts the load across the source resistor.
              $$@{S} \parallel @{L} = @{R}\ \text{k}\Omega$$
          - title: Divide the input between the two
            text: |
              The part across $1/g_m$ is $v_{gs}$, and the rest is the output.
              $$A_v = \frac{@{R}}{@{R} + @{r}} \approx @{fix(R / (R + r), 2)}$$
        takeaway: A follower acts as a copy of its input in series with the reciprocal of its transconductance.
      - id: follower-output-resistance
        title: Output resistance of an emitter follower
        skill: 5
        kind: chain
        variants:
          - {S: 10, b: 99, I: 1.0, E: 2.0}
          - {S: 24, b: 119, I: 0.50, E: 3.0}
          - {S: 6.0, b: 79, I: 5.0, E: 0.47}
        let:
          r: 25 / I
          Q: 1000 * S / (b + 1)
          R: parallel(r + Q, 1000 * E)
        prompt: |
          The follower is biased at $I_E = @{I}$ mA, with $\beta = @{b}$. What resistance is seen looking back into its output terminal? Use $V_T = 25$ mV, and ignore $r_o$.
        figures:
          - alt: An ideal voltage v s drives an npn base through @{S} kilohms. The collector is at the supply. The emitter is the output and has @{E} kilohms to ground.
            circuit: |
              rail 1.5,0 V_{CC}
              NPN 1.5,0.5
              V 0,2 0,0.5 v_s
              R 0,0.5 1,0.5 @{S} kΩ
              R 1.5,1 1.5,2 @{E} kΩ [right]
              wire 1.5,1 2.5,1
              terminal 2.5,1 Out
              wire 0,2 1.5,2
              ground 0.75,2
        number:
          answer: R
          decimals: 0
          unit: Ω
          slips:
            - value: parallel(r, 1000 * E)
              why: That grounds the base directly. The source's resistance also appears, divided by $\beta + 1$.
            - value: r + Q
              why: That is the transistor's side alone. The emitter resistor is in parallel with it.
            - value: parallel(r + 1000 * S, 1000 * E)
              why: That counts the source's resistance in full, but only the small base current flows through it.
        verify: near(answer / 1000, circuit([["R",1,0,S], ["R",1,2,0.025/(I/(b+1))], ["CCCS",0,2,2,b], ["R",2,0,E], ["I",0,2,1]]).v[2])
        steps:
          - title: Refer the source's resistance to the emitter
            text: |
              Set $v_s$ to zero. Only one part in @{b + 1} of the emitter's current flows in the base circuit.
              $$\frac{@{1000 * S}}{@{b + 1}} = @{Q}\ \Omega$$
          - title: Add the junction's own resistance
            text: |
              It is $r_e = V_T/I_E$, in the same path.
              $$@{Q} + \frac{25}{@{I}} = @{Q + r}\ \Omega$$
          - title: Include the other path to ground
            text: |
              A current pushed into the output can also leave through the emitter resistor.
              $$@{Q + r} \parallel @{1000 * E} \approx @{fix(R, 0)}\ \Omega$$
        takeaway: Seen from the emitter, resistance in the base circuit shrinks by a factor of beta plus one.
      - id: cable-receiver
        title: Gain of a stage that terminates a cable
        skill: 6
        kind: chain
        variants:
          - {Z: 50, C: 3.0, L: 6.0}
          - {Z: 75, C: 6.0, L: 10}
          - {Z: 100, C: 4.0, L: 12}
        let:
          R: 1000 * parallel(C, L)
          A: R / (2 * Z)
        prompt: |
          A cable acts as a source $v_s$ behind @{Z} Ω. One bipolar transistor, biased below 1 mA, must terminate it in @{Z} Ω with its own input resistance. Its collector has @{C} kΩ to the supply and a coupled @{L} kΩ load. Which stage does this, and what is $v_o/v_s$? Use $V_T = 25$ mV, take $\beta$ as very large, and ignore $r_o$.
        choice:
          show: 'Common @{it > 0 ? "base" : "emitter"}, $@{signed(it)}$'
          right: {value: A}
          wrong:
            - value: 2 * A
              why: That is the gain from the emitter. A matched input receives only half of $v_s$.
            - value: -A
              why: A base shows $\beta/g_m$, which is kilohms at this bias and cannot match the cable.
            - value: -2 * A
              why: A base cannot match the cable at this bias, and a matched input would also halve the signal.
        verify: near(answer, circuit([["V",1,0,1], ["R",1,2,Z], ["VCCS",3,2,0,2,1/Z], ["R",3,0,1000*C], ["R",3,0,1000*L]]).v[3])
        steps:
          - title: Find the terminal that can show so low a resistance
            text: |
              Only the emitter can, with $1/g_m = V_T/I_C$. The stage is therefore common-base, biased at
              $$I_C = \frac{25}{@{Z}} \approx @{fix(25 / Z, 2)}\ \text{mA}$$
          - title: Follow the signal current
            text: |
              The source drives its own @{Z} Ω and the emitter's @{Z} Ω in series. That whole current comes out at the collector, into
              $$@{C} \parallel @{L} = @{R / 1000}\ \text{k}\Omega$$
          - title: Compare the voltages made by that one current
            text: |
              Raising the emitter reduces the collector current and lifts the output, so the gain is positive.
              $$\frac{v_o}{v_s} = \frac{@{R}}{@{2 * Z}} = @{A}$$
        takeaway: A common-base stage carries the source's current to the collector, so its gain is a ratio of resistances.
      - id: follower-bias-for-load
        title: Least bias for a stiff buffer
        skill: 5
        kind: chain
        variants:
          - {S: 2.0, b: 99, L: 600, p: 95}
          - {S: 6.0, b: 149, L: 450, p: 90}
          - {S: 3.0, b: 199, L: 1000, p: 98}
        let:
          T: L * (100 - p) / p
          Q: 1000 * S / (b + 1)
        prompt: |
          An emitter follower with $\beta = @{b}$ is biased by an ideal current source. It must deliver at least @{p}% of a @{S} kΩ source's open-circuit signal to a capacitor-coupled @{L} Ω load. What is the smallest emitter bias current that does so? Use $V_T = 25$ mV, and ignore $r_o$ and any base bias network.
        number:
          answer: 25 / (T - Q)
          decimals: 2
          unit: mA
          slips:
            - value: 25 / T
              why: That gives $r_e$ the whole allowance. The source's resistance, divided by $\beta + 1$, uses much of it.
            - value: 25 / (L * (100 - p) / 100 - Q)
              why: That allows an output resistance of @{100 - p}% of the load. It may be @{100 - p}% of the load and itself together.
        verify: near(p / 100, circuit([["V",1,0,1], ["R",1,2,S], ["R",2,3,0.025*(b+1)/answer], ["CCCS",0,3,3,b], ["R",3,0,L/1000]]).v[3])
        steps:
          - title: Turn the requirement into an output resistance
            text: |
              Unloaded, the follower's gain is 1. Its output resistance and the load then share the signal in the ratio @{100 - p} to @{p}.
              $$@{L} \times \frac{@{100 - p}}{@{p}} \approx @{fix(T, 2)}\ \Omega$$
          - title: Subtract the part that bias cannot change
            text: |
              The source's resistance appears at the emitter divided by $\beta + 1$. What is left is the most that $r_e$ may be.
              $$@{fix(T, 2)} - \frac{@{1000 * S}}{@{b + 1}} \approx @{fix(T - Q, 2)}\ \Omega$$
          - title: Find the current that gives this resistance
            text: |
              Since $r_e = V_T/I_E$, less current would make it too large.
              $$I_E = \frac{25}{@{fix(T - Q, 2)}} \approx @{fix(25 / (T - Q), 2)}\ \text{mA}$$
        takeaway: Bias current lowers a follower's output resistance only as far as the floor set by its source.
