skills:
  - Tell which region an NMOS or PMOS transistor is in
  - Find the drain current in triode and in saturation
  - Solve a MOSFET bias circuit
  - Choose the width-to-length ratio for a target current
  - Find a MOSFET switch's on-resistance and conduction loss
  - Find where a CMOS inverter switches
lessons:
  - id: regions-and-currents
    title: Regions and Currents
    cards:
      - title: Overdrive decides the region
        text: |
          An NMOS transistor has a channel only when $V_{GS}$ exceeds its threshold $V_t$. The excess is the **overdrive**, $V_{OV} = V_{GS} - V_t$. Without it, the transistor is in **cutoff**.

          With $V_{DS}$ below $V_{OV}$, the channel reaches the drain, which is the **triode** region. Above that it is pinched off, which is **saturation**.

          A PMOS transistor has a negative threshold, and its source is its higher end. Use the same tests with $V_{SG}$, $V_{SD}$ and $|V_t|$.
        figures:
          - alt: Drain current rises with drain-source voltage in the triode region, and is flat in saturation, beyond the overdrive voltage.
            plot: |
              x 0..5 "V_{DS}" bare
              y 0..3 "I_D" bare
              axes height=130
              fn 2*min(x,2) - min(x,2)^2/2
              vline 2
              xtick 2 "V_{OV}"
              text 1,2.5 "Triode"
              text 3.5,2.5 "Saturation"
      - title: The square law
        text: |
          Let $k = \mu C_{ox}(W/L)$. In saturation,
          $$I_D = \tfrac12kV_{OV}^2$$
          and in the triode region,
          $$I_D = k\left(V_{OV}V_{DS} - \tfrac12V_{DS}^2\right)$$
          With $k = 2$ mA/V² and 3 V of overdrive, saturation gives 9 mA. At $V_{DS} = 1$ V, the current is only $2(3 - 0.5) = 5$ mA.

          A real saturation current creeps up with drain voltage, by a factor of $1 + \lambda V_{DS}$. This is **channel-length modulation**, and $\lambda = 0$ means that it is ignored.
    problems:
      - id: regions-from-voltages
        title: Four MOSFETs on a test bench
        skill: 1
        prompt: |
          Each line gives source, gate and drain voltages, in volts from ground. The thresholds are +1 V for NMOS and −1 V for PMOS. Match each transistor to its state.
        match:
          - left: 'NMOS: S 1, G 4, D 2'
            right: Triode
            why: It has 2 V of overdrive, but only 1 V from drain to source.
          - left: 'NMOS: S 2, G 2.5, D 5'
            right: Cutoff
            why: The gate is just 0.5 V above the source, which is short of the threshold.
          - left: 'PMOS: S 5, G 3, D 1'
            right: Well into saturation
            why: The 4 V from source to drain far exceeds its 1 V of overdrive.
          - left: 'PMOS: S 5, G 1, D 2'
            right: Edge of saturation
            why: Its overdrive and its source-drain voltage are both 3 V.
        steps:
          - title: Measure each gate from its own source
            text: |
              The NMOS gates are 3 V and 0.5 V above their sources. The PMOS gates are 2 V and 4 V below theirs.
          - title: Subtract the size of the threshold
            text: |
              The 0.5 V falls short, so that transistor is cut off. The others have overdrives of 2 V, 1 V and 3 V.
          - title: Compare each with the voltage along its channel
            text: |
              Those are 1 V, 4 V and 3 V in turn. Less than the overdrive means triode, more means saturation, and equal is the edge.
        takeaway: Measure everything from the source, and compare the channel's voltage with the overdrive.
      - id: current-at-low-drain-voltage
        title: Drain current at a given bias
        skill: 2
        variants:
          - {k: 2.0, T: 1.0, G: 3.5, D: 1.0}
          - {k: 4.0, T: 0.7, G: 2.5, D: 0.6}
          - {k: 0.80, T: 1.5, G: 5.0, D: 2.0}
        let:
          O: G - T
          I: k * (O * D - D^2 / 2)
        prompt: |
          An NMOS transistor has $V_t = @{T}$ V, $\mu_nC_{ox}(W/L) = @{k}$ mA/V² and $\lambda = 0$. What is its drain current with $V_{GS} = @{G}$ V and $V_{DS} = @{D}$ V?
        number:
          answer: I
          decimals: 2
          unit: mA
          slips:
            - value: k * O^2 / 2
              why: That is the saturation current, but the drain voltage is too low to pinch off the channel.
            - value: k * O * D
              why: That treats the channel as a fixed resistor, which needs a drain voltage far below the overdrive.
        verify: near(answer, integrate(f(u) = k * max(G - T - u, 0), 0, D))
        steps:
          - title: Find the overdrive
            text: |
              Only the gate voltage beyond the threshold builds a channel.
              $$V_{OV} = @{G} - @{T} = @{O}\ \text{V}$$
          - title: Choose the region
            text: |
              The drain's @{D} V is less than @{O} V, so the channel reaches the drain. The transistor is in the triode region.
          - title: Use that region's equation
            text: |
              The squared term allows for the channel thinning toward the drain.
              $$\begin{aligned} I_D &= @{k}\left(@{O} \times @{D} - \frac{@{D}^2}{2}\right) \\ &= @{fix(I, 2)}\ \text{mA} \end{aligned}$$
        takeaway: Settle the region before choosing a drain-current equation.
      - id: pmos-gate-window
        title: Gate voltages that saturate a PMOS
        skill: 1
        kind: chain
        variants:
          - {S: 5.0, D: 3.0, T: 0.8}
          - {S: 3.3, D: 2.0, T: 0.6}
          - {S: 12, D: 7.0, T: 2.0}
        prompt: |
          The PMOS transistor has a threshold of −@{T} V, and its source and drain are held as shown. What is the full range of gate voltages, from ground, in which it conducts in saturation?
        figures:
          - alt: A PMOS transistor has its source at plus @{S} volts and its drain at plus @{D} volts.
            circuit: |
              rail 1,0 +@{S} V
              PMOS 1,0.5
              terminal 0.5,0.5 V_G
              terminal 1,1 +@{D} V
        choice:
          show: '@{fix(it[1], 1)} V to @{fix(it[2], 1)} V'
          right: {value: '[D - T, S - T]'}
          wrong:
            - value: '[0, D - T]'
              why: A gate that low makes the overdrive exceed the source-drain voltage, which is the triode region.
            - value: '[0, S - T]'
              why: The transistor conducts over all of that range, but the lower part of it is triode.
            - value: '[D + T, S - T]'
              why: That has the wrong sign at the drain end. A PMOS stays saturated until its gate is a threshold below its drain.
        verify: 'sat(g) = S - g > T and S - D >= S - g - T; sat(answer[1] + 0.01) and sat(answer[2] - 0.01) and not sat(answer[1] - 0.01) and not sat(answer[2] + 0.01)'
        steps:
          - title: Find where a channel first forms
            text: |
              A PMOS gate must be at least @{T} V **below** the source, so the upper limit is
              $$@{S} - @{T} = @{S - T}\ \text{V}$$
          - title: Write the condition for pinch-off
            text: |
              Saturation needs $V_{SD} \ge V_{SG} - |V_t|$. The source voltage appears on both sides and cancels.
              $$V_G \ge V_D - |V_t|$$
          - title: Find the lower limit
            text: |
              Below this, the channel reaches the drain and the transistor enters triode.
              $$@{D} - @{T} = @{D - T}\ \text{V}$$
        takeaway: A MOSFET is saturated when its gate makes a channel at the source end but not at the drain end.
      - id: sloping-saturation
        title: Channel-length modulation from two points
        skill: 2
        kind: chain
        variants:
          - {U: 2, W: 6, I: 220, J: 260}
          - {U: 1, W: 3, I: 560, J: 680}
          - {U: 2, W: 5, I: 116, J: 140}
        let:
          s: (J - I) / (W - U)
          Z: I - s * U
        prompt: |
          At a fixed gate voltage, a saturated NMOS transistor carries @{I} μA at $V_{DS} = @{U}$ V and @{J} μA at $V_{DS} = @{W}$ V. Its current is proportional to $1 + \lambda V_{DS}$. What is $\lambda$?
        number:
          answer: s / Z
          decimals: 3
          unit: V⁻¹
          slips:
            - value: s / I
              why: That divides the slope by the current at @{U} V, which already includes some modulation.
            - value: Z / s
              why: That is $1/\lambda$, the Early voltage.
        verify: near((1 + answer * W) / (1 + answer * U), J / I)
        steps:
          - title: Find the slope of the saturation line
            text: |
              Writing $I_D = I_0(1 + \lambda V_{DS})$ shows that the slope is $\lambda I_0$.
              $$\frac{@{J} - @{I}}{@{W} - @{U}} = @{s}\ \mu\text{A/V}$$
          - title: Extend the line back to zero volts
            text: |
              Neither reading is $I_0$, which is the current with no modulation.
              $$I_0 = @{I} - @{s} \times @{U} = @{Z}\ \mu\text{A}$$
          - title: Take the slope as a fraction of that current
            text: |
              This is the fractional rise for each volt.
              $$\lambda = \frac{@{s}}{@{Z}} = @{fix(s / Z, 3)}\ \text{V}^{-1}$$
        takeaway: Lambda is the slope of the saturation line divided by its intercept at zero drain voltage.
      - id: predict-from-two-readings
        title: Predicting a third reading
        skill: 2
        kind: chain
        variants:
          - {U: 2.0, I: 1.0, W: 3.0, J: 9.0, G: 3.5}
          - {U: 1.5, I: 1.0, W: 2.0, J: 4.0, G: 3.5}
          - {U: 1.6, I: 4.0, W: 2.0, J: 9.0, G: 3.2}
        let:
          s: (sqrt(J) - sqrt(I)) / (W - U)
          T: U - sqrt(I) / s
        prompt: |
          A square-law NMOS transistor of unknown threshold carries @{I} mA at $V_{GS} = @{U}$ V, and @{J} mA at @{W} V. What does it carry at @{G} V? It is saturated throughout, and $\lambda = 0$.
        number:
          answer: (s * (G - T))^2
          decimals: 1
          unit: mA
          slips:
            - value: J + (J - I) / (W - U) * (G - W)
              why: That extends a straight line through the currents. It is their square roots that lie on a line.
            - value: J * (G / W)^2
              why: That squares the whole gate voltage, as if the threshold were zero.
        verify: t = root(f(u) = J * (U - u)^2 - I * (W - u)^2, 0, U); near(answer / (G - t)^2, I / (U - t)^2, 1e-4)
        steps:
          - title: Turn the square law into a straight line
            text: |
              The root of the current is proportional to $V_{GS} - V_t$. The two roots are @{sqrt(I)} and @{sqrt(J)}, so the slope is
              $$\frac{@{sqrt(J)} - @{sqrt(I)}}{@{W} - @{U}} = @{s}$$
          - title: Find where that line reaches zero
            text: |
              The current vanishes at the threshold.
              $$V_t = @{U} - \frac{@{sqrt(I)}}{@{s}} = @{T}\ \text{V}$$
          - title: Follow the line to the new voltage and square
            text: |
              The overdrive there is @{G - T} V.
              $$I_D = (@{s} \times @{G - T})^2 = @{(s * (G - T))^2}\ \text{mA}$$
        takeaway: In saturation, the square root of the drain current is a straight line that starts at the threshold.
  - id: bias-and-sizing
    title: Bias and Sizing
    cards:
      - title: The designer chooses the shape
        text: |
          The process fixes $\mu C_{ox}$, and the designer picks the channel's width-to-length ratio. In saturation,
          $$\frac{W}{L} = \frac{2I_D}{\mu C_{ox}V_{OV}^2}$$
          With 100 μA/V², carrying 50 μA at an overdrive of 0.5 V takes a ratio of 4.

          A **diode-connected** transistor has its gate tied to its drain. Then $V_{DS} = V_{GS}$, which always exceeds the overdrive, so it is saturated whenever it conducts.
      - title: A source resistor makes a quadratic
        text: |
          The gate draws no current, so a divider sets $V_G$ exactly. That voltage is shared between the transistor and its source resistor:
          $$V_G = V_t + V_{OV} + \tfrac12kV_{OV}^2R_S$$
          Take $V_G = 3$ V, $V_t = 1$ V, $k = 2$ mA/V² and 1 kΩ. Then $V_{OV}^2 + V_{OV} - 2 = 0$. Only the positive root, 1 V, makes a channel, and it gives 1 mA.

          Finally check that $V_{DS} \ge V_{OV}$. If it is not, solve again with the triode equation.
        figures:
          - alt: An NMOS transistor has 3 volts on its gate, its drain at 5 volts and 1 kilohm from its source to ground.
            circuit: |
              rail 1,0 +5 V
              NMOS 1,0.5
              terminal 0.5,0.5 +3 V
              R 1,1 1,2 1 kΩ
              ground 1,2
    problems:
      - id: width-for-current
        title: Width of a PMOS current source
        skill: 4
        variants:
          - {I: 120, S: 1.8, G: 1.1, T: 0.5, k: 80, L: 0.40}
          - {I: 90, S: 3.3, G: 2.3, T: 0.7, k: 50, L: 0.60}
          - {I: 240, S: 2.5, G: 1.5, T: 0.6, k: 60, L: 0.50}
        let:
          O: S - G - T
          n: 2 * I / (k * O^2)
        prompt: |
          A saturated PMOS transistor must supply @{I} μA with its source at @{S} V and its gate at @{G} V. It has $V_t = -@{T}$ V, $\mu_pC_{ox} = @{k}$ μA/V², $\lambda = 0$ and a length of @{L} μm. How wide must it be?
        number:
          answer: n * L
          decimals: 1
          unit: μm
          slips:
            - value: n * L / 2
              why: That leaves the one half out of the square law.
            - value: 2 * I / (k * (S - G)^2) * L
              why: That squares the whole source-gate voltage, without subtracting the threshold.
            - value: n
              why: That is the ratio of width to length. Multiply by the length to get the width.
        verify: near(I * L, answer * k * integrate(f(u) = u - G - T, G + T, S))
        steps:
          - title: Find the overdrive
            text: |
              A PMOS is driven by how far its gate is below its source.
              $$@{S} - @{G} - @{T} = @{O}\ \text{V}$$
          - title: Find the ratio that gives the current
            text: |
              Solve the saturation equation for $W/L$, keeping both currents in μA.
              $$\frac{W}{L} = \frac{2 \times @{I}}{@{k} \times @{O}^2} = @{n}$$
          - title: Turn the ratio into a width
            text: |
              The channel must be @{n} times as wide as it is long.
              $$W = @{n} \times @{L} = @{n * L}\ \mu\text{m}$$
        takeaway: At a fixed current, halving the overdrive takes four times the width.
      - id: diode-connected-resistor
        title: Resistor for a diode-connected MOSFET
        skill: 3
        variants:
          - {V: 5.0, T: 0.8, k: 2.0, I: 0.25}
          - {V: 3.3, T: 0.5, k: 5.0, I: 0.40}
          - {V: 9.0, T: 1.2, k: 5.0, I: 0.90}
        let:
          O: sqrt(2 * I / k)
        prompt: |
          The transistor has $V_t = @{T}$ V, $\mu_nC_{ox}(W/L) = @{k}$ mA/V² and $\lambda = 0$. What resistance $R$ sets its current to @{I} mA?
        figures:
          - alt: Resistor R runs from plus @{V} volts to the drain of an NMOS transistor. The gate is tied to the drain, and the source is grounded.
            circuit: |
              rail 1,0 +@{V} V
              R 1,0 1,1 R
              NMOS 1,1.5
              wire 1,1 0.25,1 0.25,1.5 0.5,1.5
              ground 1,2
        number:
          answer: (V - T - O) / I
          decimals: 1
          unit: kΩ
          slips:
            - value: (V - T) / I
              why: That leaves the gate right at the threshold, where no current would flow.
            - value: (V - O) / I
              why: That puts the drain at the overdrive. It is tied to the gate, a whole threshold higher.
        verify: near(k / 2 * (V - I * answer - T)^2, I) and V - I * answer > T
        steps:
          - title: Use the connection to settle the region
            text: |
              With the gate tied to the drain, $V_{DS}$ exceeds the overdrive by $V_t$, so the transistor is saturated.
          - title: Find the gate voltage for this current
            text: |
              Invert the square law to get the overdrive.
              $$V_{OV} = \sqrt{\frac{2 \times @{I}}{@{k}}} = @{O}\ \text{V}$$
              Adding the threshold puts both gate and drain at @{T + O} V.
          - title: Drop the rest across the resistor
            text: |
              The gate takes nothing, so the resistor carries just the drain current.
              $$R = \frac{@{V} - @{T + O}}{@{I}} = @{fix((V - T - O) / I, 1)}\ \text{k}\Omega$$
        takeaway: When the current is known, the square law gives the gate voltage with no quadratic to solve.
      - id: divider-and-source-resistor
        title: Drain voltage with a source resistor
        skill: 3
        kind: chain
        variants:
          - {V: 12, A: 700, B: 500, T: 1.25, k: 2.0, S: 1.0, D: 2.0}
          - {V: 10, A: 600, B: 400, T: 1.0, k: 1.0, S: 4.0, D: 6.0}
          - {V: 15, A: 600, B: 300, T: 1.0, k: 2.0, S: 0.50, D: 1.5}
        let:
          G: V * B / (A + B)
          a: k * S / 2
          O: (sqrt(1 + 4 * a * (G - T)) - 1) / (2 * a)
          I: k * O^2 / 2
        prompt: |
          The transistor has $V_t = @{T}$ V, $\mu_nC_{ox}(W/L) = @{k}$ mA/V² and $\lambda = 0$. What is the drain's voltage from ground?
        figures:
          - alt: On a @{V} volt supply, @{A} kilohms over @{B} kilohms bias an NMOS transistor with @{D} kilohms at its drain and @{S} kilohms at its source.
            circuit: |
              rail 0.75,0 +@{V} V
              wire 0,0 1.5,0
              R 0,0 0,1.5 @{A} kΩ [left]
              R 0,1.5 0,3 @{B} kΩ [left]
              wire 0,1.5 1,1.5
              R 1.5,0 1.5,1 @{D} kΩ
              NMOS 1.5,1.5
              R 1.5,2 1.5,3 @{S} kΩ
              wire 0,3 1.5,3
              ground 0.75,3
        number:
          answer: V - I * D
          decimals: 1
          unit: V
          slips:
            - value: V - I * (D + S)
              why: That is the voltage from drain to source. The source is above ground.
            - value: V - (G - T) / S * D
              why: That sets $V_{GS}$ equal to the threshold. The transistor also needs an overdrive.
        verify: c = (V - answer) / D; u = V * B / (A + B) - c * S - T; u > 0 and near(c, k / 2 * u^2)
        steps:
          - title: Find the gate voltage
            text: |
              The gate draws no current, so the divider is unloaded.
              $$V_G = @{V} \times \frac{@{B}}{@{A + B}} = @{G}\ \text{V}$$
          - title: Share it between the transistor and the source resistor
            text: |
              Assume saturation, so that the resistor drops $\tfrac12kV_{OV}^2R_S$. The threshold takes @{T} V, which leaves
              $$@{coef(a, "V_{OV}^2")} + V_{OV} = @{G - T}$$
          - title: Keep the root that makes a channel
            text: |
              The roots are @{O} V and $@{-1 / a - O}$ V. A negative overdrive would mean cutoff.
              $$I_D = \tfrac12(@{k})(@{O})^2 = @{I}\ \text{mA}$$
          - title: Find the drain voltage and check the region
            text: |
              $$V_D = @{V} - @{I} \times @{D} = @{V - I * D}\ \text{V}$$
              The source is at @{I * S} V, so $V_{DS}$ is @{V - I * (D + S)} V. That exceeds the overdrive, as saturation requires.
        takeaway: Solve the gate loop for the overdrive, keep the positive root and then confirm saturation.
      - id: stacked-divider
        title: A divider made of two MOSFETs
        skill: 4
        kind: chain
        variants:
          - {V: 3.0, U: 1.0, T: 0.5, n: 4}
          - {V: 5.0, U: 2.0, T: 1.5, n: 2}
          - {V: 3.3, U: 1.8, T: 0.9, n: 18}
        let:
          P: V - U - T
          Q: U - T
        prompt: |
          Both transistors come from one process, with $V_t = @{T}$ V, $\lambda = 0$ and no body effect. The upper one has $W/L = @{n}$. What $W/L$ must the **lower** one have for the unloaded output to be @{U} V?
        figures:
          - alt: Two NMOS transistors, each with its gate tied to its drain, are stacked between plus @{V} volts and ground. The output is between them.
            circuit: |
              rail 1,0 +@{V} V
              NMOS 1,0.5
              wire 1,0 0.25,0 0.25,0.5 0.5,0.5
              wire 1,1 1,1.25
              NMOS 1,1.75
              wire 1,1.25 0.25,1.25 0.25,1.75 0.5,1.75
              wire 1,1.25 1.75,1.25
              terminal 1.75,1.25 @{U} V
              ground 1,2.25
        number:
          answer: n * (P / Q)^2
          decimals: 1
          slips:
            - value: n * P / Q
              why: That uses the ratio of the overdrives without squaring it.
            - value: n * ((V - U) / U)^2
              why: That compares the whole gate-source voltages. The current depends on the overdrives.
            - value: n * (Q / P)^2
              why: That gives the larger ratio to the transistor with more overdrive, so their currents could not match.
        verify: near(U, root(f(u) = answer * (u - T)^2 - n * (V - u - T)^2, T, V - T), 1e-5)
        steps:
          - title: Find each transistor's overdrive
            text: |
              The upper one's source is the output, so it has $@{V} - @{U} - @{T} = @{P}$ V. The lower one has $@{U} - @{T} = @{Q}$ V.
          - title: Equate their currents
            text: |
              They are in series, and both are saturated because they are diode-connected. The process constant cancels.
              $$\frac{W}{L}(@{Q})^2 = @{n}(@{P})^2$$
          - title: Solve for the lower ratio
            text: |
              With @{Q < P ? "less" : "more"} overdrive, it needs a @{Q < P ? "larger" : "smaller"} ratio to carry the same current.
              $$\frac{W}{L} = @{n}\left(\frac{@{P}}{@{Q}}\right)^2 = @{n * (P / Q)^2}$$
        takeaway: Saturated MOSFETs in series have width-to-length ratios in inverse proportion to their squared overdrives.
      - id: resistor-load-low-level
        title: Drain voltage with the gate held high
        skill: 3
        kind: chain
        variants:
          - {V: 5.0, T: 1.0, k: 0.50, R: 2.0}
          - {V: 3.3, T: 0.8, k: 1.0, R: 2.0}
          - {V: 6.0, T: 1.5, k: 0.20, R: 4.0}
        let:
          O: V - T
          c: k * R
          q: c * O + 1
          lo: (q - sqrt(q^2 - 2 * c * V)) / c
          hi: (q + sqrt(q^2 - 2 * c * V)) / c
        prompt: |
          An NMOS transistor has its source grounded and its gate at @{V} V. Its drain goes to the same @{V} V through @{R} kΩ. With $V_t = @{T}$ V, $\mu_nC_{ox}(W/L) = @{k}$ mA/V² and $\lambda = 0$, what is the drain voltage?
        number:
          answer: lo
          decimals: 2
          unit: V
          slips:
            - value: V - c * O^2 / 2
              why: That assumes saturation, but the result is below the overdrive, so the assumption fails.
            - value: V / q
              why: That treats the channel as a fixed resistor. The drain voltage is too large to drop the squared term.
            - value: hi
              why: That root is above the overdrive, where the triode equation does not apply.
        verify: near(answer, root(f(u) = k * integrate(g(w) = V - T - w, 0, min(u, V - T)) - (V - u) / R, 0.01, V), 1e-4)
        steps:
          - title: Try saturation
            text: |
              An overdrive of @{O} V would give @{k * O^2 / 2} mA, and a drop of @{c * O^2 / 2} V across the resistor. That is more than the supply, so the transistor must be in triode.
          - title: Equate the resistor's current to the triode current
            text: |
              Call the drain voltage $v$.
              $$\frac{@{V} - v}{@{R}} = @{k}\left(@{O}v - \frac{v^2}{2}\right)$$
              Multiplying out and collecting terms gives
              $$@{poly([c / 2, -q, V], "v")} = 0$$
          - title: Keep the root that fits the region
            text: |
              The quadratic formula gives @{fix(lo, 2)} V and @{fix(hi, 2)} V. Triode needs $v$ below the overdrive of @{O} V, so the drain is at @{fix(lo, 2)} V.
        takeaway: When saturation predicts too low a drain voltage, solve the triode quadratic and keep its smaller root.
  - id: switches-and-inverters
    title: Switches and Inverters
    cards:
      - title: A closed switch is a small resistor
        text: |
          When $V_{DS}$ is far below the overdrive, the triode equation's squared term is negligible, and the channel acts as a resistance:
          $$R_\text{on} = \frac{1}{k(V_{GS} - V_t)}$$
          If the source rises with the signal being passed, $V_{GS}$ shrinks and $R_\text{on}$ grows. It also grows with temperature.

          A switch that carries $I$ for a fraction $D$ of the time loses $DI^2R_\text{on}$ on average. With 4 A, 0.1 Ω and $D = 0.5$, that is 0.8 W.
      - title: An inverter's tipping point
        text: |
          In a CMOS inverter, a low input leaves only the PMOS on, and a high input only the NMOS. At the **switching threshold** $V_M$, input and output are equal, and both transistors are saturated with one current:
          $$\begin{aligned} &k_n(V_M - V_{tn})^2 \\ &= k_p(V_{DD} - V_M - |V_{tp}|)^2 \end{aligned}$$
          Take square roots to make this linear. Matched transistors switch at $V_{DD}/2$, and a stronger NMOS lowers $V_M$. Holes are less mobile than electrons, so a matching PMOS must be wider.
        figures:
          - alt: A PMOS transistor above an NMOS transistor, with their gates joined as the input and their drains joined as the output.
            circuit: |
              rail 1.25,0 V_{DD}
              PMOS 1.25,0.5
              NMOS 1.25,1.5
              wire 0.75,0.5 0.5,0.5 0.5,1.5 0.75,1.5
              wire 0,1 0.5,1
              terminal 0,1 In
              wire 1.25,1 2,1
              terminal 2,1 Out
              ground 1.25,2
    problems:
      - id: pass-switch-resistance
        title: Resistance of an analog switch
        skill: 5
        variants:
          - {G: 3.3, U: 1.5, T: 0.8, k: 200, n: 25}
          - {G: 5.0, U: 2.0, T: 1.0, k: 100, n: 40}
          - {G: 1.8, U: 0.9, T: 0.5, k: 250, n: 20}
        let:
          K: k * n / 1000
          O: G - U - T
        prompt: |
          An NMOS switch has its gate at @{G} V. It passes a signal that holds both ends of its channel very near @{U} V. With $V_t = @{T}$ V at this bias, $\mu_nC_{ox} = @{k}$ μA/V² and $W/L = @{n}$, what is its on-resistance?
        number:
          answer: 1000 / (K * O)
          decimals: 0
          unit: Ω
          slips:
            - value: 1000 / (K * (G - T))
              why: That measures the gate from ground. The source is at the signal's @{U} V.
            - value: 2000 / (K * O)
              why: That includes the one half from the saturation equation, which the triode slope does not have.
        verify: near(answer * slope(f(d) = k * n * 1e-6 * ((G - U - T) * d - d^2 / 2), 0), 1, 1e-4)
        steps:
          - title: Find the overdrive at this signal level
            text: |
              The source rides on the signal, which uses up part of the gate voltage.
              $$@{G} - @{U} - @{T} = @{O}\ \text{V}$$
          - title: Find the channel's conductance
            text: |
              With almost no voltage along it, the current is $kV_{OV}V_{DS}$. Here $k$ is @{n} times @{k} μA/V², or @{K} mA/V².
              $$@{K} \times @{O} = @{K * O}\ \text{mA/V}$$
          - title: Invert it
            text: |
              In amperes per volt, its reciprocal is in ohms.
              $$R_\text{on} = \frac{1}{@{K * O / 1000}} = @{1000 / (K * O)}\ \Omega$$
        takeaway: An NMOS switch gets more resistive as the signal that it passes rises toward its gate voltage.
      - id: inverter-sweep
        title: Regions along an inverter's curve
        skill: 6
        prompt: |
          An unloaded CMOS inverter runs on 5 V, with thresholds of +1 V and −1 V. Its input rises slowly from 0 to 5 V. Put its states in order.
        order:
          - text: NMOS off, PMOS in triode
            why: Below 1 V the NMOS has no channel, and the PMOS holds the output at the supply.
          - text: NMOS saturated, PMOS in triode
            why: The NMOS turns on while the output is still high, so it has a large drain voltage.
          - text: Both saturated
            why: As the output falls through the middle, each transistor has more voltage than its overdrive.
          - text: NMOS in triode, PMOS saturated
            why: The output is now low, leaving little across the NMOS and much across the PMOS.
          - text: NMOS in triode, PMOS off
            why: Above 4 V the PMOS gate is within a threshold of its source.
        steps:
          - title: Settle the two ends of the sweep
            text: |
              Within 1 V of either rail, one transistor is off. The other has a channel but no voltage along it, which is the triode region.
          - title: Ask how a transistor turns on or off
            text: |
              Near its threshold it has a tiny overdrive and nearly the whole supply across it, so it is saturated. That is the NMOS just above 1 V, and the PMOS just below 4 V.
          - title: Fill in the middle
            text: |
              Where the output equals the input, each gate is at its drain's voltage, so both transistors are saturated.
        takeaway: As an inverter's input rises, the NMOS goes from off through saturation to triode, and the PMOS does the reverse.
      - id: hot-switch-current
        title: Current limit of a hot switch
        skill: 5
        kind: chain
        variants:
          - {R: 20, c: 0.6, T: 125, D: 40, P: 2.0}
          - {R: 50, c: 0.8, T: 100, D: 25, P: 1.5}
          - {R: 8.0, c: 0.5, T: 125, D: 60, P: 3.0}
        let:
          m: 1 + c * (T - 25) / 100
          H: R * m / 1000
          W: P / (D / 100)
        prompt: |
          A power MOSFET's on-resistance is @{R} mΩ at 25 °C, and rises by @{c}% of that value for each degree. It carries flat current pulses for @{D}% of the time. Its average conduction loss may be @{P} W with the junction at @{T} °C. How large may the pulses be?
        number:
          answer: sqrt(W / H)
          decimals: 1
          unit: A
          slips:
            - value: sqrt(W / H * m)
              why: That uses the resistance at 25 °C, but the junction is much hotter.
            - value: sqrt(P / H)
              why: That is the limit for a continuous current. The switch conducts only part of the time.
            - value: sqrt(P / H) / (D / 100)
              why: That squares the average current. The loss follows the average of the squared current.
        verify: 'near(sumOf(f(k) = k <= D ? answer^2 * (R + R * c / 100 * (T - 25)) : 0, 1, 100) / 100, 1000 * P)'
        steps:
          - title: Find the resistance at the working temperature
            text: |
              A rise of @{T - 25} degrees adds @{c * (T - 25)}%.
              $$@{R} \times @{m} = @{1000 * H}\ \text{m}\Omega$$
          - title: Find the loss allowed during a pulse
            text: |
              There is no conduction loss between pulses, so the loss within one can exceed the average.
              $$\frac{@{P}}{@{D / 100}} = @{W}\ \text{W}$$
          - title: Find the current that causes that loss
            text: |
              While it is on, the channel dissipates $I^2R_\text{on}$.
              $$I = \sqrt{\frac{@{W}}{@{H}}} \approx @{fix(sqrt(W / H), 1)}\ \text{A}$$
        takeaway: Conduction loss is the duty cycle times the squared pulse current times the hot resistance.
      - id: switching-threshold
        title: Threshold of an unbalanced inverter
        skill: 6
        kind: chain
        variants:
          - {V: 3.3, N: 0.6, P: 0.9, a: 200, b: 50, m: 2, n: 2}
          - {V: 5.0, N: 0.8, P: 1.0, a: 120, b: 40, m: 6, n: 2}
          - {V: 2.5, N: 0.4, P: 0.6, a: 180, b: 60, m: 3, n: 4}
        let:
          q: a * m / (b * n)
          r: sqrt(q)
          M: (V - P + r * N) / (1 + r)
        prompt: |
          A CMOS inverter on @{V} V uses these square-law transistors, with $\lambda = 0$. At what input voltage does its output equal its input?

          | Property | NMOS | PMOS |
          |---|---|---|
          | $V_t$ (V) | @{N} | −@{P} |
          | $\mu C_{ox}$ (μA/V²) | @{a} | @{b} |
          | $W/L$ | @{m} | @{n} |
        choice:
          show: '@{fix(it, 2)} V'
          right: {value: M}
          wrong:
            - value: V / 2
              why: Half the supply is the threshold of a balanced inverter. This NMOS is much the stronger.
            - value: (V - P + q * N) / (1 + q)
              why: That uses the ratio of the strengths without taking its square root.
            - value: (V - P + N / r) / (1 + 1 / r)
              why: That gives the stronger transistor the larger overdrive. It needs less to carry the same current.
        verify: near(a * m * (answer - N)^2, b * n * (V - answer - P)^2)
        steps:
          - title: Compare the strengths of the two transistors
            text: |
              Each has $k = \mu C_{ox}(W/L)$.
              $$\frac{k_n}{k_p} = \frac{@{a} \times @{m}}{@{b} \times @{n}} = @{q}$$
          - title: Equate their saturation currents
            text: |
              Equal values of $kV_{OV}^2$ mean that the PMOS needs $\sqrt{@{q}} = @{r}$ times the NMOS's overdrive.
              $$@{V} - V_M - @{P} = @{r}(V_M - @{N})$$
          - title: Solve the linear equation
            text: |
              Gather the $V_M$ terms on the right.
              $$V_M = \frac{@{V - P} + @{r * N}}{@{1 + r}} = @{fix(M, 2)}\ \text{V}$$
        takeaway: At an inverter's threshold, the two overdrives are in inverse proportion to the square roots of the strengths.
      - id: skewed-inverter
        title: Sizing an inverter for a low threshold
        skill: 4
        kind: chain
        variants:
          - {V: 5.0, M: 1.8, T: 1.0, u: 2.5, W: 4.0}
          - {V: 3.3, M: 1.2, T: 0.6, u: 2.5, W: 2.0}
          - {V: 5.0, M: 2.0, T: 1.0, u: 3.0, W: 6.0}
        let:
          N: M - T
          P: V - M - T
          q: (P / N)^2
        prompt: |
          An input buffer is a CMOS inverter on @{V} V that must switch at @{M} V. Its square-law transistors have equal lengths, thresholds of ±@{T} V and $\lambda = 0$, and $\mu_nC_{ox}$ is @{u} times $\mu_pC_{ox}$. The PMOS is @{W} μm wide. How wide must the NMOS be?
        number:
          answer: W * q / u
          decimals: 1
          unit: μm
          slips:
            - value: W * q
              why: That gets all the extra strength from width. The electrons' mobility already supplies a factor of @{u}.
            - value: W * P / N / u
              why: That uses the ratio of the overdrives without squaring it.
            - value: W / u
              why: That balances the two transistors, so the inverter would switch at half the supply.
        verify: near(M, root(f(s) = u * answer * (s - T)^2 - W * (V - s - T)^2, T, V - T), 1e-5)
        steps:
          - title: Find both overdrives at the switching point
            text: |
              The NMOS has $@{M} - @{T} = @{N}$ V. The PMOS is measured down from the supply, and has $@{V} - @{M} - @{T} = @{P}$ V.
          - title: Find the ratio of strengths that balances them
            text: |
              Both are saturated and carry one current, so $kV_{OV}^2$ is the same for each.
              $$\frac{k_n}{k_p} = \left(\frac{@{P}}{@{N}}\right)^2 = @{q}$$
          - title: Let width supply what mobility does not
            text: |
              With equal lengths, that ratio is $@{u}W_n/W_p$.
              $$W_n = \frac{@{q} \times @{W}}{@{u}} = @{fix(W * q / u, 1)}\ \mu\text{m}$$
        takeaway: Moving an inverter's threshold far from the middle takes a large ratio of strengths, because of the square law.
