skills:
  - Find voltage drop and rise from feeder and line models
  - Size capacitors and set regulators to support voltage
  - Follow voltage, current and phase shift through three-phase transformers
  - Assess harmonic distortion, resonance and voltage sag
  - Compute balanced and unbalanced faults with sequence networks
  - Find power flows and stability limits
lessons:
  - id: voltage-drop-and-support
    title: Voltage Drop and Support
    cards:
      - title: Watts drop across R and vars across X
        text: |
          For a short line and a lagging load, the line-to-neutral drop is close to $I(R\cos\theta + X\sin\theta)$. With three-phase MW and Mvar and line-to-line kV, the same rule in per unit is
          $$\Delta V \approx \frac{PR + QX}{\text{kV}^2}$$
          Sending 2 MW and 1 Mvar through $1 + j2$ Ω at 10 kV drops 4%.

          Each section of a feeder carries all the load beyond it. A capacitor reduces $Q$ only in the sections between itself and the source.
      - title: Long lines add geometry and charging
        text: |
          A transposed 60 Hz line has a reactance, in ohms per mile, of
          $$x = 0.1213\ln\frac{\text{GMD}}{\text{GMR}}$$
          GMD is the geometric mean of the three distances between phases. For a bundle of two conductors a distance $d$ apart, replace the conductor's GMR by $\sqrt{\text{GMR} \times d}$.

          The nominal π model puts half of the line's shunt admittance $Y$ at each end, so
          $$V_S = \left(1 + \frac{ZY}{2}\right)V_R + ZI_R$$
          At no load, charging current makes the far end **rise**. A shunt reactor cancels some of it.
      - title: A regulator can watch a distant point
        text: |
          A step regulator moves in steps of 0.625%, which is 0.75 V on a 120 V base. Its line-drop compensator subtracts a scale model of the feeder's drop from the local voltage, so that the control holds the voltage at the load center.

          The $R$ and $X$ settings are the volts dropped when the line carries the **CT's primary rating**. With settings of 4 V and 8 V, half of that current at 0.8 power factor models a drop of
          $$0.5(4 \times 0.8 + 8 \times 0.6) = 4\ \text{V}$$
    problems:
      - id: parallel-set-drop
        title: Voltage at the end of a paralleled feeder
        skill: 1
        variants:
          - {L: 650, n: 2, r: 0.054, xl: 0.052, I: 460, pf: 0.8}
          - {L: 800, n: 3, r: 0.029, xl: 0.048, I: 1020, pf: 0.85}
          - {L: 900, n: 2, r: 0.063, xl: 0.051, I: 400, pf: 0.75}
        let:
          sn: sqrt(1 - pf^2)
          z: r * pf + xl * sn
          d: sqrt(3) * I / n * z * L / 1000
        prompt: |
          A three-phase feeder runs @{L} ft from a 480 V bus, with @{n} conductors per phase. Each conductor has $@{r} + j@{xl}$ Ω per 1,000 ft. The load draws @{commas(I)} A at @{pf} power factor lagging. The line-to-line voltage at the load is most nearly:
        choice:
          show: '@{fix(it, 0)} V'
          right: {value: 480 - d}
          wrong:
            - value: 480 - d / sqrt(3)
              why: That subtracts a line-to-neutral drop from a line-to-line voltage.
            - value: 480 - d * n
              why: That sends the whole current through one conductor per phase.
            - value: 480 - d * 2 / sqrt(3)
              why: That doubles the one-way drop, as for a single-phase circuit. The three-phase factor is $\sqrt3$.
        verify: near(abs(answer / sqrt(3) + polar(I, -acosd(pf)) * (r + 1i * xl) * L / 1000 / n) * sqrt(3), 480, 0.001)
        steps:
          - title: Find the impedance that acts in phase with the voltage
            text: |
              It is $R\cos\theta + X\sin\theta$, in ohms per 1,000 ft.
              $$\begin{aligned} &@{r}(@{pf}) + @{xl}(@{fix(sn, 3)}) \\ &\approx @{fix(z, 4)} \end{aligned}$$
          - title: Find the drop along one conductor
            text: |
              Each carries @{I / n} A of its phase's current.
              $$@{I / n} \times @{fix(z, 4)} \times @{L / 1000} \approx @{fix(d / sqrt(3), 1)}\ \text{V}$$
          - title: Convert to line-to-line voltage
            text: |
              That drop is from line to neutral, so it takes a factor of $\sqrt3$.
              $$480 - \sqrt3 \times @{fix(d / sqrt(3), 1)} \approx @{fix(480 - d, 0)}\ \text{V}$$
        takeaway: Work a three-phase drop per conductor, then multiply by √3 to compare it with line voltage.
      - id: bundled-line-reactance
        title: Reactance of a bundled line
        skill: 1
        kind: chain
        variants:
          - {D: 26, g: 0.0404, d: 18, L: 80}
          - {D: 20, g: 0.0375, d: 12, L: 55}
          - {D: 30, g: 0.0466, d: 18, L: 120}
        let:
          M: D * cbrt(2)
          G: sqrt(g * d / 12)
          k: 0.1213 * L
        prompt: |
          A transposed 60 Hz line is @{L} mi long. Its phases lie in one horizontal row, with @{D} ft between neighbors. Each phase is a bundle of two conductors @{d} in apart, and each conductor has a GMR of @{g} ft. Using $0.1213\ln(\text{GMD}/\text{GMR})$ Ω/mi, what is the line's series reactance per phase?
        number:
          answer: k * log(M / G)
          decimals: 1
          unit: Ω
          slips:
            - value: k * log(D / G)
              why: That uses the spacing between neighbors as the GMD. The outer phases are twice as far apart.
            - value: k * log(M / g) / 2
              why: That halves one conductor's reactance. The two share most of their flux, so use the bundle's GMR.
        verify: s = d / 12; near(answer, 0.1213 * L * (mean(map([D, D, D - s, D + s, D, D, D - s, D + s, 2 * D, 2 * D, 2 * D - s, 2 * D + s], f(q) = log(q))) - (log(g) + log(s)) / 2), 0.001)
        steps:
          - title: Average the spacing between phases
            text: |
              Transposition gives each pair each of the three distances in turn.
              $$\sqrt[3]{@{D} \times @{D} \times @{2 * D}} \approx @{fix(M, 2)}\ \text{ft}$$
          - title: Find the effective radius of a bundle
            text: |
              Its conductors are @{d / 12} ft apart, in the same unit as the GMR.
              $$\sqrt{@{g} \times @{d / 12}} \approx @{fix(G, 4)}\ \text{ft}$$
          - title: Find the reactance of the whole length
            text: |
              The bundle's GMR already accounts for both conductors.
              $$0.1213\ln\left(\frac{@{fix(M, 2)}}{@{fix(G, 4)}}\right) \approx @{fix(0.1213 * log(M / G), 4)}$$
              $$@{fix(0.1213 * log(M / G), 4)} \times @{L} \approx @{fix(k * log(M / G), 1)}\ \Omega$$
        takeaway: Bundling lowers a line's reactance by enlarging its effective radius, not by simple paralleling.
      - id: regulator-tap
        title: Tap position with line-drop compensation
        skill: 2
        kind: chain
        variants:
          - {Vs: 7080, set: 122, R: 5, X: 9, I: 300, CT: 400, pf: 0.9}
          - {Vs: 7140, set: 121, R: 4, X: 10, I: 120, CT: 200, pf: 0.85}
          - {Vs: 7020, set: 123, R: 3, X: 7, I: 150, CT: 300, pf: 0.8}
        let:
          v: Vs / 60
          sn: sqrt(1 - pf^2)
          d: I / CT * (R * pf + X * sn)
          st: v * 0.00625
          n: (set + d - v) / st
        prompt: |
          A single-phase step regulator has a 60:1 VT and a CT with a @{CT} A primary rating. Each step adds 0.625% of the source voltage. Its control is set for @{set} V, with line-drop compensation of $R = @{R}$ V and $X = @{X}$ V. The source is at @{commas(Vs)} V, and the load is @{I} A at @{pf} power factor lagging. Which tap brings the compensated voltage closest to the setting?
        choice:
          show: '@{it} raise'
          right: {value: round(n)}
          wrong:
            - value: round((set - v) / st)
              why: That holds @{set} V at the regulator itself, ignoring the compensation.
            - value: round((set + d * CT / I - v) / st)
              why: That applies the whole settings, which are the drops at the CT's rated @{CT} A.
            - value: round((set + I / CT * R * pf - v) / st)
              why: That compensates for resistance only. The lagging current also drops voltage across the reactance.
        verify: err(k) = abs(abs(Vs * (1 + k / 160) / 60 - polar(I / CT, -acosd(pf)) * (R + 1i * X)) - set); err(answer) < err(answer - 1) and err(answer) < err(answer + 1)
        steps:
          - title: Find the drop that the compensator models
            text: |
              The load is @{I / CT} of the CT's rating, and only the in-phase drop matters.
              $$\begin{aligned} &@{I / CT}(@{R} \times @{pf} + @{X} \times @{fix(sn, 3)}) \\ &\approx @{fix(d, 2)}\ \text{V} \end{aligned}$$
          - title: Find the boost needed
            text: |
              The output must be the setting plus that drop. Through the VT, the source is $@{Vs}/60 = @{v}$ V.
              $$@{set} + @{fix(d, 2)} - @{v} = @{fix(set + d - v, 2)}\ \text{V}$$
          - title: Count the steps
            text: |
              Each adds 0.625% of @{v} V.
              $$\frac{@{fix(set + d - v, 2)}}{@{fix(st, 4)}} \approx @{fix(n, 1)}$$
              The nearest tap is @{round(n)} raise.
        takeaway: With line-drop compensation, a regulator's output is its setting plus the modeled drop at the present load.
      - id: two-load-feeder
        title: Drop along a feeder with two loads
        skill: 1
        kind: chain
        variants:
          - {a: 2, b: 3, S1: 3, S2: 1.5}
          - {a: 1.5, b: 4, S1: 4, S2: 1}
          - {a: 3, b: 2, S1: 2, S2: 4}
        let:
          m1: S1 * (0.8 * 0.3 + 0.6 * 0.6)
          m2: S2 * 0.3
          k: 100 / 12.47^2
          T: a * (m1 + m2) + b * m2
        prompt: |
          The 12.47 kV three-phase feeder shown has $0.3 + j0.6$ Ω per mile. Load A is @{S1} MVA at 0.8 power factor lagging, and load B is @{S2} MW at unity power factor. Taking the load currents at nominal voltage and using the in-phase approximation, the drop from the source to B is most nearly:
        figures:
          - alt: The feeder runs @{a} miles from the source to load A, then a further @{b} miles to load B.
            circuit: |
              bus 0,-0.5 0,0.5 Source [below]
              wire 0,0 0.25,0
              Z 0.25,0 1.25,0 @{a} mi
              wire 1.25,0 1.75,0
              load 1.5,0 1.5,1 A
              Z 1.75,0 2.75,0 @{b} mi
              wire 2.75,0 3,0
              load 3,0 3,1 B
        choice:
          show: '@{fix(it, 1)}%'
          right: {value: k * T}
          wrong:
            - value: k * (a * m1 + b * m2)
              why: That leaves load B's current out of the section nearest the source, which carries both loads.
            - value: k * (a + b) * (m1 + m2)
              why: That carries load A all the way to the end of the feeder.
            - value: k * (T - a * S1 * 0.36)
              why: That counts only the resistance. Load A's vars drop voltage across the reactance.
        verify: u = 12.47 / sqrt(3); z = 0.3 + 0.6i; c = circuit([["V",1,0,u], ["Z",1,2,a*z], ["Z",2,3,b*z], ["I",2,0,S1*(0.8-0.6i)/3/u], ["I",3,0,S2/3/u]]); near(answer, 100 * (1 - re(c.v[3]) / u))
        steps:
          - title: Find what each section carries
            text: |
              Load A is @{0.8 * S1} MW and @{0.6 * S1} Mvar. The near section carries both loads, @{0.8 * S1 + S2} MW and @{0.6 * S1} Mvar. The far one carries only @{S2} MW.
          - title: Form the drop of each section
            text: |
              Each adds $PR + QX$. The near section has $@{0.3 * a} + j@{0.6 * a}$ Ω, and the far one a resistance of @{0.3 * b} Ω.
              $$@{0.8 * S1 + S2}(@{0.3 * a}) + @{0.6 * S1}(@{0.6 * a}) = @{a * (m1 + m2)}$$
              $$@{S2}(@{0.3 * b}) = @{b * m2}$$
          - title: Express the total as a percentage
            text: |
              With three-phase megawatts, divide by the line kilovolts squared.
              $$\frac{@{a * (m1 + m2)} + @{b * m2}}{12.47^2} \approx @{fix(k * T, 1)}\%$$
        takeaway: Each section of a radial feeder drops voltage according to all the load beyond it.
      - id: mid-feeder-capacitor
        title: A capacitor partway along a feeder
        skill: 2
        kind: chain
        variants:
          - {V: 12.47, L: 6, c: 4, P: 3.2, Q: 2.4, goal: 6}
          - {V: 24.9, L: 15, c: 9, P: 4.8, Q: 3.6, goal: 6}
          - {V: 13.8, L: 5, c: 3, P: 4.0, Q: 2.5, goal: 5}
        let:
          d: L * (0.3 * P + 0.6 * Q) / V^2
          up: d - goal / 100
          C: up * V^2 / (0.6 * c) * 1000
        prompt: |
          A @{V} kV three-phase feeder of $0.3 + j0.6$ Ω per mile carries @{P} MW and @{Q} Mvar lagging to a load @{L} mi from a regulated bus. The only site for a capacitor bank is @{c} mi from that bus. Use nominal voltage and the in-phase approximation. The bank that cuts the drop at the load to @{goal}% is most nearly:
        choice:
          show: '@{commas(sig(it, 3))} kvar'
          right: {value: C}
          wrong:
            - value: C * c / L
              why: That uses the reactance of the whole feeder. The bank's current flows in only @{c} mi of it.
            - value: C / 3
              why: That is the rating of one phase of the bank.
            - value: C * c / (L - c)
              why: That uses the reactance between the bank and the load, where the current does not change.
        verify: u = V / sqrt(3); z = 0.3 + 0.6i; n = circuit([["V",1,0,u], ["Z",1,2,c*z], ["Z",2,3,(L-c)*z], ["I",2,0,1i*answer/3000/u], ["I",3,0,(P-1i*Q)/3/u]]); near(100 * (1 - re(n.v[3]) / u), goal)
        steps:
          - title: Find the drop with no capacitor
            text: |
              The whole feeder has $@{0.3 * L} + j@{0.6 * L}$ Ω.
              $$\frac{@{P}(@{0.3 * L}) + @{Q}(@{0.6 * L})}{@{V}^2} \approx @{fix(d, 5)}$$
              The bank must give back @{fix(up, 5)} pu to reach @{goal}%.
          - title: Find the reactance that the bank acts through
            text: |
              It changes the flow only on its source side, and everything beyond it is lifted by the same amount.
              $$X = 0.6 \times @{c} = @{0.6 * c}\ \Omega$$
          - title: Solve for the vars
            text: |
              The per-unit rise is $Q_CX/\text{kV}^2$.
              $$\frac{@{fix(up, 5)} \times @{V}^2}{@{0.6 * c}} \approx @{sig(C / 1000, 3)}\ \text{Mvar}$$
        takeaway: A capacitor's voltage rise depends on the reactance between it and the source.
      - id: open-line-reactor
        title: A reactor for an open-ended line
        skill: 1
        kind: chain
        variants:
          - {V: 345, L: 180, xl: 0.6, b: 7.2, up: 3}
          - {V: 500, L: 200, xl: 0.55, b: 7.8, up: 5}
          - {V: 230, L: 160, xl: 0.8, b: 5.4, up: 2}
        let:
          X: xl * L
          B: b * L / 2
          net: (1 - 1 / (1 + up / 100)) / X * 1e6
          k: V^2 / 1e6
        prompt: |
          A lossless @{V} kV line is @{L} mi long, with a series reactance of @{xl} Ω/mi and a shunt susceptance of @{b} μS/mi. The sending end is held at @{V} kV, and the receiving end has only a shunt reactor. Use the nominal π model shown. The reactor rating, at @{V} kV, that limits the receiving voltage to @{up}% above the sending voltage is most nearly:
        figures:
          - alt: A series reactance joins the two ends, with half of the line's susceptance B at each. A reactor is in parallel with the half at the receiving end.
            circuit: |
              terminal 0,0 V_S [above]
              terminal 0,1
              wire 0,0 0.75,0
              C 0.5,0 0.5,1 B/2 [right]
              L 0.75,0 1.75,0 jX
              C 1.75,0 1.75,1 B/2 [right]
              wire 1.75,0 2.75,0
              L 2.75,0 2.75,1 B_L [right]
              label 2.75,0 V_R [above]
              wire 0,1 2.75,1
        choice:
          show: '@{sig(it, 3)} Mvar'
          right: {value: k * (B - net)}
          wrong:
            - value: k * (2 * B - net)
              why: That puts all the susceptance at the receiving end. The sending half draws no current through the line.
            - value: k * B
              why: That cancels the whole receiving-end susceptance, which allows no rise at all.
            - value: k * net
              why: That is the charging that may be left uncompensated, not the part that the reactor must absorb.
        verify: near(abs(circuit([["V",1,0,1], ["Z",1,2,1i*xl*L], ["Z",2,0,-2e6i/(b*L)], ["Z",2,0,1i*V^2/answer]]).v[2]), 1 + up / 100)
        steps:
          - title: Build the model of the whole line
            text: |
              The series reactance is $@{xl} \times @{L} = @{X}$ Ω. Half the susceptance, @{B} μS, is at the receiving end.
          - title: Find the net susceptance that gives the allowed rise
            text: |
              A net capacitive $B_n$ at the open end makes $V_S = V_R(1 - XB_n)$.
              $$\frac{1 - 1/@{1 + up / 100}}{@{X}} \approx @{sci(net / 1e6, 4)}\ \text{S}$$
          - title: Cancel the rest with the reactor
            text: |
              It needs $@{B} - @{fix(net, 1)} = @{fix(B - net, 1)}$ μS. Line kilovolts squared times siemens gives three-phase Mvar.
              $$\frac{@{V}^2 \times @{fix(B - net, 1)}}{10^6} \approx @{sig(k * (B - net), 3)}\ \text{Mvar}$$
        takeaway: An open line's voltage rise comes from the receiving half of its charging current flowing through its reactance.
  - id: connections-and-power-quality
    title: Transformer Connections and Power Quality
    cards:
      - title: Follow one winding pair at a time
        text: |
          The turns ratio links **windings**. A delta winding has line-to-line voltage, and its lines carry differences of winding currents. In a standard delta-wye unit, positive-sequence voltages and currents on the high side **lead** those on the low side by 30°.

          Zero-sequence current can enter a winding only through a grounded neutral, and only if the other winding can balance it. A delta does so by circulating it.

          An open delta has just two units, each carrying a full line current. Two 50 kVA units can supply $\sqrt3 \times 50 = 86.6$ kVA of balanced load.
      - title: Two measures of distortion
        text: |
          Harmonic currents combine as a root sum of squares. **Total harmonic distortion** (THD) divides that by the fundamental flowing now. **Total demand distortion** (TDD) divides it by the fundamental at maximum demand, so a light load is not penalized.

          Harmonics of 30 A and 40 A combine to 50 A. On a 200 A fundamental, the THD is 25%. If the maximum demand is 500 A, the TDD is 10%. A true-rms meter reads the fundamental times $\sqrt{1 + \text{THD}^2}$.
      - title: Short-circuit strength governs power quality
        text: |
          The short-circuit capacity $S_{sc}$ at a bus is the base power over the per-unit source reactance. A capacitor bank resonates with that reactance at harmonic
          $$h = \sqrt{\frac{S_{sc}}{Q_C}}$$
          So 1 Mvar on a 49 MVA bus resonates at the 7th, which six-pulse drives produce, along with the 5th, 11th and 13th.

          A starting motor forms a voltage divider with the same reactance. Treat it as a fixed impedance, found from its locked-rotor kVA at its **own** rated voltage.
    problems:
      - id: zero-sequence-paths
        title: Ground current through four connections
        skill: 3
        prompt: |
          Each bank is made of three single-phase units, and is named with its high side first. The system on each side has its own grounded source. Match each bank to what it does with zero-sequence current.
        match:
          - left: Grounded wye, grounded wye
            right: Passes it from side to side
            why: Both neutrals conduct, so current in one side is balanced by line current in the other.
          - left: Delta, grounded wye
            right: Supplies it to the low side only
            why: The low-side neutral conducts, and the balancing current circulates inside the delta.
          - left: Grounded wye, delta
            right: Supplies it to the high side only
            why: The grounded neutral is on the high side, and the delta keeps the current out of the low-side lines.
          - left: Ungrounded wye, grounded wye
            right: Carries almost none on either side
            why: The ungrounded winding cannot carry a balancing current, so only magnetizing current can flow.
        steps:
          - title: Ask where the current can enter
            text: |
              Zero-sequence currents are in phase in all three lines, so they need a grounded neutral to return through. Lines into a delta or an ungrounded wye carry none.
          - title: Ask whether the other winding can balance it
            text: |
              Ampere-turns must cancel. Another grounded wye can do it through its lines, and a delta by circulating current. An ungrounded wye cannot.
          - title: Combine the two tests
            text: |
              Two grounded wyes make a through path. A grounded wye with a delta is a ground source on the wye's side. A grounded wye with an ungrounded one is nearly an open circuit.
        takeaway: Zero-sequence current needs both a grounded neutral and a winding that can balance its ampere-turns.
      - id: demand-distortion
        title: Demand distortion from a spot measurement
        skill: 4
        kind: chain
        variants:
          - {I: 420, thd: 38, P: 620, pf: 0.88}
          - {I: 260, thd: 45, P: 540, pf: 0.85}
          - {I: 700, thd: 32, P: 1300, pf: 0.9}
        let:
          F: I / sqrt(1 + (thd / 100)^2)
          H: F * thd / 100
          IL: P * 1000 / (sqrt(3) * 480 * pf)
        prompt: |
          At a 480 V three-phase service, an analyzer shows @{I} A true rms with a current THD of @{thd}% of the fundamental. The plant's maximum demand is @{commas(P)} kW at a displacement power factor of @{pf}. The total demand distortion (TDD) during the measurement is most nearly:
        choice:
          show: '@{fix(it, 1)}%'
          right: {value: 100 * H / IL}
          wrong:
            - value: I * thd / IL
              why: That applies the THD to the true-rms current, which already includes the harmonics.
            - value: 100 * H / IL / pf
              why: That finds the demand current from the kilowatts without the power factor.
            - value: 100 * H / IL / sqrt(3)
              why: That finds the demand current as if the service were single-phase.
        verify: h = answer / 100 * P * 1000 / pf / 3 / (480 / sqrt(3)); near(h / sqrt(I^2 - h^2), thd / 100)
        steps:
          - title: Find the harmonic current in amperes
            text: |
              The rms reading holds the fundamental and the harmonics at right angles.
              $$I_1 = \frac{@{I}}{\sqrt{1 + @{thd / 100}^2}} \approx @{fix(F, 1)}\ \text{A}$$
              The harmonics are @{thd}% of that, or @{fix(H, 1)} A.
          - title: Find the fundamental current at maximum demand
            text: |
              The displacement power factor links kilowatts to the fundamental.
              $$\frac{@{commas(P * 1000)}}{\sqrt3 \times 480 \times @{pf}} \approx @{fix(IL, 1)}\ \text{A}$$
          - title: Compare the two
            text: |
              $$\text{TDD} = \frac{@{fix(H, 1)}}{@{fix(IL, 1)}} \approx @{fix(100 * H / IL, 1)}\%$$
              It is below the THD because the plant was lightly loaded.
        takeaway: TDD measures harmonic amperes against the maximum demand current, not against the present load.
      - id: delta-wye-current-phasor
        title: High-side current of a delta-wye transformer
        skill: 3
        kind: chain
        variants:
          - {H: 13.8, I: 1800, th: 25}
          - {H: 4.16, I: 900, th: 37}
          - {H: 12.47, I: 2400, th: 18}
        let:
          J: I * 0.48 / H
        prompt: |
          A @{H} kV delta to 480Y/277 V transformer has the standard shift, with the high side leading by 30° in abc sequence. On the low side, $\mathbf V_{ab}$ is at 0° and a balanced load draws @{commas(I)} A at a lagging power factor angle of @{th}°. Neglecting exciting current, the current into the high side's line A is most nearly:
        choice:
          show: '$@{fix(it[1], 1)}\angle{@{it[2]}^\circ}$ A'
          right: {value: '[J, -th]'}
          wrong:
            - value: '[J, 30 - th]'
              why: That puts $V_{an}$ at 0°. The reference is $V_{ab}$, so $V_{an}$ is at −30°.
            - value: '[J / sqrt(3), -30 - th]'
              why: That is the current in one delta winding, not in the line.
            - value: '[J, -60 - th]'
              why: That shifts the high side backward by 30°, although it leads.
        verify: n = H * 1000 / (480 / sqrt(3)); near(polar(answer[1], answer[2]), (polar(I, -30 - th) - polar(I, -150 - th)) / n)
        steps:
          - title: Place the low-side current
            text: |
              $V_{an}$ is 30° behind $V_{ab}$, and $I_a$ lags it by a further @{th}°. So $I_a$ is at $@{-30 - th}^\circ$.
          - title: Scale the magnitude
            text: |
              The kVA is the same on both sides, so line currents follow the ratio of the line voltages.
              $$@{I} \times \frac{480}{@{H * 1000}} \approx @{fix(J, 1)}\ \text{A}$$
          - title: Apply the phase shift
            text: |
              Currents shift with the voltages, which keeps the power factor the same on both sides.
              $$@{-30 - th}^\circ + 30^\circ = @{-th}^\circ$$
        takeaway: A delta-wye transformer shifts balanced currents by the same 30° as its voltages.
      - id: resonant-step
        title: The capacitor step that resonates
        skill: 4
        kind: chain
        variants:
          - {S: 1500, Z: 5.75, U: 100, q: 60, h: 7}
          - {S: 2500, Z: 6, U: 150, q: 100, h: 5}
          - {S: 1000, Z: 5, U: 60, q: 25, h: 11}
        let:
          X: Z / 100 + S / 1000 / U
          K: S / X
          Q: K / h^2
        prompt: |
          A @{commas(S)} kVA transformer with @{Z}% reactance is fed from a utility with a short-circuit capacity of @{U} MVA. Its 480 V bus has six-pulse drives and an automatic capacitor bank in steps of @{q} kvar. Neglecting motors and resistance, with how many steps in service is the parallel resonance closest to the @{ordinal(h)} harmonic?
        number:
          answer: round(Q / q)
          slips:
            - value: round(S * 100 / Z / h^2 / q)
              why: That treats the utility as infinite. Its reactance adds to the transformer's and lowers the resonance.
            - value: round(K / h / q)
              why: That divides by the harmonic order. The ratio of short-circuit kVA to kvar is its square.
        verify: xs = 0.48^2 * (1 / U + Z * 10 / S); y(n) = abs(1 / (h * xs) - h * n * q / 230.4); y(answer) < y(answer - 1) and y(answer) < y(answer + 1)
        steps:
          - title: Find the strength of the 480 V bus
            text: |
              On the transformer's base, the utility adds $@{S / 1000}/@{U} \approx @{fix(S / 1000 / U, 4)}$ pu.
              $$S_{sc} = \frac{@{S}}{@{fix(X, 4)}} \approx @{commas(sig(K, 3))}\ \text{kVA}$$
          - title: Find the kvar that resonates there
            text: |
              At harmonic $h$, the source reactance is $h$ times larger and the capacitor's $h$ times smaller, so they meet when $Q_C = S_{sc}/h^2$.
              $$\frac{@{commas(K)}}{@{h}^2} \approx @{fix(Q, 0)}\ \text{kvar}$$
          - title: Convert to steps
            text: |
              $$\frac{@{fix(Q, 0)}}{@{q}} \approx @{fix(Q / q, 1)}$$
              With @{round(Q / q)} steps in, the drives' @{ordinal(h)} harmonic would be strongly amplified.
        takeaway: A switched bank sweeps its resonance downward as steps are added, so every step must be checked.
      - id: primary-lines-unbalanced
        title: Primary current for single-phase loads
        skill: 3
        kind: chain
        variants:
          - {A: 36, B: 18, H: 480}
          - {A: 60, B: 48, H: 4160}
          - {A: 24, B: 15, H: 600}
        let:
          a: A * 1000 / H
          b: B * 1000 / H
          I: sqrt(a^2 + b^2 + a * b)
        prompt: |
          A @{commas(H)} V delta to 208Y/120 V transformer supplies resistive line-to-neutral loads of @{A} kW on phase a and @{B} kW on phase b. Phase c has no load. Treating the transformer as ideal, the largest primary line current is most nearly:
        choice:
          show: '@{fix(it, 1)} A'
          right: {value: I}
          wrong:
            - value: (a + b) / sqrt(3)
              why: That treats the total as a balanced three-phase load.
            - value: a + b
              why: That adds the two winding currents as if they were in phase.
            - value: a
              why: That is the largest winding current. One line feeds both loaded windings.
        verify: c = circuit([["V",1,0,H/sqrt(3)], ["V",2,0,polar(H/sqrt(3),-120)], ["V",3,0,polar(H/sqrt(3),120)], ["R",1,2,H^2/A/1000], ["R",2,3,H^2/B/1000]]); near(answer, max(abs(c.i[1]), abs(c.i[2]), abs(c.i[3])))
        steps:
          - title: Refer each load to its own primary winding
            text: |
              Each delta winding has the full @{commas(H)} V and carries the power of one secondary phase.
              $$\frac{@{A * 1000}}{@{H}} \approx @{fix(a, 2)}\ \text{A}$$
              $$\frac{@{B * 1000}}{@{H}} \approx @{fix(b, 2)}\ \text{A}$$
          - title: See what each line feeds
            text: |
              Two of the lines meet the idle winding, so each carries just one of these currents. The remaining line joins both loaded windings and carries their phasor difference.
          - title: Subtract the two phasors
            text: |
              They are 120° apart, so the law of cosines gives $I^2 = I_1^2 + I_2^2 + I_1I_2$.
              $$\begin{aligned} I &= \sqrt{@{fix(a^2, 1)} + @{fix(b^2, 1)} + @{fix(a * b, 1)}} \\ &\approx @{fix(I, 1)}\ \text{A} \end{aligned}$$
        takeaway: With unbalanced load, refer currents winding by winding and then combine them at the delta's corners.
      - id: motor-start-sag
        title: Bus voltage during a motor start
        skill: 4
        kind: chain
        variants:
          - {hp: 2500, k: 5.6, S: 7.5, Z: 6.5, U: 250}
          - {hp: 1500, k: 6.0, S: 5, Z: 5.5, U: 200}
          - {hp: 4000, k: 5.5, S: 10, Z: 8, U: 400}
        let:
          M: hp * k / 1000
          Xm: S / M * (4 / 4.16)^2
          Xs: S / U + Z / 100
        prompt: |
          A @{commas(hp)} hp, 4,000 V motor takes @{k} kVA/hp at locked rotor and rated voltage. It is started from the 4,160 V bus shown, which is at nominal voltage and has no other load. The utility's short-circuit capacity is @{U} MVA. Treating every impedance as a reactance, the bus voltage as the start begins is most nearly:
        figures:
          - alt: The utility feeds a 4,160 volt bus through a @{S} MVA transformer of @{Z} percent. The motor is on that bus.
            circuit: |
              terminal 0,0 Utility [above]
              wire 0,0 0.75,0
              xfmr 0.75,0 1.75,0 @{S} MVA | @{Z}% [below]
              wire 1.75,0 2.25,0
              bus 2.25,-0.5 2.25,0.5 4.16 kV [above]
              wire 2.25,0 3.25,0
              motor 3.25,0
        choice:
          show: '@{commas(sig(it, 3))} V'
          right: {value: 4160 * Xm / (Xm + Xs)}
          wrong:
            - value: 4160 * Xm / (Xm + Z / 100)
              why: That leaves out the utility's reactance.
            - value: 4160 * (1 - Xs / Xm)
              why: That keeps the full-voltage starting current. The motor draws less as the voltage sags.
            - value: 4160 * (S / M) / (S / M + Xs)
              why: That takes the locked-rotor kVA at 4,160 V. It is given at the motor's rated 4,000 V.
        verify: near(answer, circuit([["V",1,0,4160], ["R",1,2,4.16^2/U], ["R",2,3,Z/100*4.16^2/S], ["R",3,0,16000/(hp*k)]]).v[3])
        steps:
          - title: Total the source reactance
            text: |
              Use the transformer's @{S} MVA and 4,160 V as the bases.
              $$X_s = \frac{@{S}}{@{U}} + @{Z / 100} = @{Xs}$$
          - title: Model the stalled motor
            text: |
              It is 1 pu on its own @{M} MVA and 4,000 V, so change both bases.
              $$X_m = \frac{@{S}}{@{M}}\left(\frac{4000}{4160}\right)^2 \approx @{fix(Xm, 4)}$$
          - title: Divide the source voltage
            text: |
              The bus lies between the two reactances.
              $$\frac{4160 \times @{fix(Xm, 4)}}{@{fix(Xm, 4)} + @{Xs}} \approx @{commas(sig(4160 * Xm / (Xm + Xs), 3))}\ \text{V}$$
        takeaway: A starting motor is a fixed impedance that forms a voltage divider with its source.
      - id: open-delta-lighter
        title: Loading of the larger unit in an open delta
        skill: 3
        kind: chain
        variants:
          - {T: 60, pf: 0.8, L: 40}
          - {T: 90, pf: 0.75, L: 50}
          - {T: 45, pf: 0.85, L: 25}
        let:
          th: acosd(pf)
          s: T / sqrt(3)
          W: polar(s, th + 30)
        prompt: |
          An open-delta bank has one secondary winding from a to b and the other from b to c, in abc sequence. It supplies a balanced three-phase load of @{T} kVA at @{pf} power factor lagging, and a resistive single-phase load of @{L} kW from a to b. Neglecting voltage drop, the load on the a–b transformer is most nearly:
        choice:
          show: '@{fix(it, 1)} kVA'
          right: {value: abs(L + W)}
          wrong:
            - value: abs(L + polar(s, th - 30))
              why: That gives the three-phase share an angle of $\theta - 30^\circ$, which belongs to the b–c transformer.
            - value: abs(L + polar(T / 2, th + 30))
              why: That gives each unit half of the three-phase kVA. Each carries a full line current, which makes it 57.7%.
            - value: abs(L + polar(s, th))
              why: That uses the load's own angle. The winding has a line voltage, which is 30° ahead of the phase voltage.
        verify: z = 1 / conj(polar(T, acosd(pf))); c = circuit([["V",1,0,1], ["V",0,2,polar(1,-120)], ["Z",1,3,z], ["Z",0,3,z], ["Z",2,3,z], ["R",1,0,1/L]]); near(answer, abs(c.i[1]))
        steps:
          - title: Find this unit's share of the three-phase load
            text: |
              Line a touches only this winding, which therefore has the full line current at line voltage.
              $$\frac{@{T}}{\sqrt3} \approx @{fix(s, 2)}\ \text{kVA}$$
          - title: Find the angle of that share
            text: |
              $I_a$ lags $V_{an}$ by @{fix(th, 1)}°, and $V_{ab}$ is 30° further ahead. At @{fix(th + 30, 1)}°, the share is @{fix(re(W), 2)} kW and @{fix(im(W), 2)} kvar.
          - title: Add the single-phase load
            text: |
              With the delta open, all @{L} kW of it comes from this winding.
              $$\sqrt{@{fix(L + re(W), 2)}^2 + @{fix(im(W), 2)}^2} \approx @{fix(abs(L + W), 1)}\ \text{kVA}$$
        takeaway: Each unit of an open delta carries 57.7% of the three-phase kVA, at 30° on either side of the load's angle.
  - id: faults-flow-stability
    title: Faults, Power Flow and Stability
    cards:
      - title: Each fault connects the networks its own way
        text: |
          Reduce each sequence network to one impedance at the fault. With 1 pu beforehand, the fault currents are:

          | Fault | Current |
          |---|---|
          | Three-phase | $1/Z_1$ |
          | Line to line | $\sqrt3/(Z_1 + Z_2)$ |
          | Line to ground | $3/(Z_1 + Z_2 + Z_0)$ |

          With 0.2, 0.2 and 0.1 pu, these are 5, 4.33 and 6 pu. For two lines to ground, $Z_1$ is in series with $Z_2$ and $Z_0$ in parallel, and the ground carries $3I_0$.

          A neutral impedance counts three times in $Z_0$. A delta winding cuts off the zero-sequence network behind it.
      - title: Angle moves watts and magnitude moves vars
        text: |
          Across a reactance $X$, with the sending end ahead by $\delta$, the receiving bus gets
          $$P = \frac{V_SV_R}{X}\sin\delta$$
          $$Q = \frac{V_R(V_S\cos\delta - V_R)}{X}$$
          Line-to-line kilovolts and ohms give three-phase MW and Mvar.

          For small angles and voltages near 1 pu, $P \approx \delta/X$. This **DC power flow** behaves like a resistor circuit: power divides between parallel paths inversely with their reactances, and separate transfers can be superposed.
      - title: Equal areas decide the first swing
        text: |
          During a fault that blocks all output, the turbine's power $P_m$ accelerates the rotor. In radians and per unit, with inertia constant $H$,
          $$\delta = \delta_0 + \frac{\omega_sP_m}{4H}t^2$$
          The machine survives if area 2, which must end by $\pi - \delta_0$, can match area 1. If clearing restores the original network, the critical angle satisfies
          $$\begin{aligned} \cos\delta_c = {} &(\pi - 2\delta_0)\sin\delta_0 \\ &- \cos\delta_0 \end{aligned}$$
        figures:
          - alt: On the power-angle curve, area 1 lies under the turbine power from 30 to 80 degrees. Area 2 lies between the curve and the turbine power from 80 to 150 degrees.
            plot: |
              x 0..180 "δ (°)" step=30
              y 0..2.2 "P (pu)" step=1
              axes height=130
              shade 1, 0 on=30..79.6 "1" orange
              shade 2*sin(x*pi/180), 1 on=79.6..150 "2" green
              fn 2*sin(x*pi/180) blue
              hline 1 "P_m"
    problems:
      - id: fault-at-panel
        title: Fault current at the end of a feeder
        skill: 5
        kind: chain
        variants:
          - {S: 1000, Rt: 1.0, Xt: 5.5, L: 200, r: 0.063, xl: 0.051}
          - {S: 1500, Rt: 0.9, Xt: 5.7, L: 120, r: 0.10, xl: 0.054}
          - {S: 500, Rt: 1.2, Xt: 4.5, L: 150, r: 0.16, xl: 0.057}
        let:
          Zb: 230400 / S
          T: (Rt + 1i * Xt) / 100 * Zb
          C: (r + 1i * xl) * L
          E: 480 / sqrt(3)
        prompt: |
          A @{commas(S)} kVA transformer with @{Rt}% resistance and @{Xt}% reactance supplies 480 V from an infinite bus. A panel is fed through @{L} ft of cable with $@{r} + j@{xl}$ Ω per 1,000 ft in each phase. With no motor contribution, the symmetrical current in a bolted three-phase fault at the panel is most nearly:
        choice:
          show: '@{fix(it, 1)} kA'
          right: {value: E / abs(T + C)}
          wrong:
            - value: E / abs(T)
              why: That is the current at the transformer's terminals, before the cable limits it.
            - value: E / im(T + C)
              why: That neglects resistance, which is the larger part of this cable's impedance.
            - value: E / abs(T + 2 * C)
              why: That counts the cable out and back. A balanced fault has no return current.
        verify: near(abs((Rt + 1i * Xt) / 100 + (r + 1i * xl) * L * S / 480^2) * answer * 1000, S / (sqrt(3) * 0.48))
        steps:
          - title: Put the transformer in milliohms
            text: |
              Its base impedance at 480 V is @{Zb} mΩ, of which it has @{Rt}% and @{Xt}%.
              $$Z_T \approx @{fix(re(T), 2)} + j@{fix(im(T), 2)}\ \text{m}\Omega$$
          - title: Add one length of cable
            text: |
              It has $@{re(C)} + j@{im(C)}$ mΩ. Its angle differs from the transformer's, so add by components.
              $$\sqrt{@{fix(re(T + C), 2)}^2 + @{fix(im(T + C), 2)}^2} \approx @{fix(abs(T + C), 2)}\ \text{m}\Omega$$
          - title: Apply the line-to-neutral voltage
            text: |
              Volts over milliohms gives kiloamperes.
              $$I = \frac{277.1}{@{fix(abs(T + C), 2)}} \approx @{fix(E / abs(T + C), 1)}\ \text{kA}$$
        takeaway: At low voltage, a modest length of cable cuts fault current sharply, and its resistance matters.
      - id: receiving-end-vars
        title: Vars delivered by a loaded tie line
        skill: 6
        kind: chain
        variants:
          - {Vs: 242, Vr: 225, X: 60, P: 240}
          - {Vs: 144, Vr: 134, X: 40, P: 120}
          - {Vs: 360, Vr: 340, X: 55, P: 480}
        let:
          s: P * X / (Vs * Vr)
          c: sqrt(1 - s^2)
          Q: Vr * (Vs * c - Vr) / X
        prompt: |
          A three-phase tie line with a reactance of @{X} Ω per phase carries @{P} MW from a bus at @{Vs} kV to a bus at @{Vr} kV. Neglecting resistance and line charging, the reactive power delivered to the receiving bus is most nearly:
        choice:
          show: '@{fix(it, 1)} Mvar'
          right: {value: Q}
          wrong:
            - value: Vr * (Vs - Vr) / X
              why: That sets the angle to zero, which holds only when no real power flows.
            - value: Vs * (Vs - Vr * c) / X
              why: That is what leaves the sending bus. The line's reactance absorbs much of it.
            - value: Q / 3
              why: That is one phase's share. Line-to-line voltages already give the three-phase total.
        verify: J = conj(P + 1i * answer) / (sqrt(3) * Vr); near(abs(Vr / sqrt(3) + 1i * X * J) * sqrt(3), Vs)
        steps:
          - title: Find the angle from the real power
            text: |
              Rearrange $P = V_SV_R\sin\delta/X$.
              $$\sin\delta = \frac{@{P} \times @{X}}{@{Vs} \times @{Vr}} \approx @{fix(s, 4)}$$
          - title: Project the sending voltage onto the receiving voltage
            text: |
              The cosine of that angle is @{fix(c, 5)}.
              $$@{Vs} \times @{fix(c, 5)} \approx @{fix(Vs * c, 2)}\ \text{kV}$$
          - title: Let the in-phase difference drive the vars
            text: |
              Only the excess over @{Vr} kV pushes reactive current into the bus.
              $$\frac{@{Vr}(@{fix(Vs * c, 2)} - @{Vr})}{@{X}} \approx @{fix(Q, 1)}\ \text{Mvar}$$
        takeaway: A heavily loaded line delivers far fewer vars than its voltage difference suggests.
      - id: double-line-to-ground
        title: Ground current with two lines faulted
        skill: 5
        kind: chain
        variants:
          - {S: 50, V: 13.8, X1: 0.15, X2: 0.18, X0: 0.06, Xn: 0.04}
          - {S: 10, V: 4.16, X1: 0.12, X2: 0.14, X0: 0.05, Xn: 0.07}
          - {S: 25, V: 12.47, X1: 0.2, X2: 0.22, X0: 0.08, Xn: 0.1}
        let:
          Z: X0 + 3 * Xn
          I1: 1 / (X1 + parallel(X2, Z))
          I0: I1 * X2 / (X2 + Z)
          Ib: S / (sqrt(3) * V)
        prompt: |
          An unloaded @{S} MVA, @{V} kV generator at rated voltage has $X_1 = @{X1}$, $X_2 = @{X2}$ and $X_0 = @{X0}$ pu. Its neutral is grounded through a reactor of @{Xn} pu. Terminals b and c are bolted together and to ground. The current in the neutral reactor is most nearly:
        choice:
          show: '@{sig(it, 3)} kA'
          right: {value: 3 * I0 * Ib}
          wrong:
            - value: I0 * Ib
              why: That is the zero-sequence current of one phase. The neutral carries three times as much.
            - value: 3 * Ib * X2 / (X1 * X2 + (X1 + X2) * (X0 + Xn))
              why: That counts the reactor once in the zero-sequence network. It carries $3I_0$, so it counts three times.
            - value: 3 * I1 * Ib
              why: That triples the positive-sequence current, but only part of it returns through the zero-sequence network.
        verify: c = circuit([["V",1,0,1], ["R",1,2,X1], ["R",2,0,X2], ["R",2,3,X0], ["R",3,0,3*Xn]]); near(answer * Xn * V^2 / S, c.v[3] * V / sqrt(3))
        steps:
          - title: Complete the zero-sequence network
            text: |
              The reactor carries the zero-sequence current of all three phases.
              $$@{X0} + 3 \times @{Xn} = @{Z}$$
          - title: Connect the three networks
            text: |
              This fault puts the negative and zero networks in parallel, which makes @{fix(parallel(X2, Z), 4)} pu, behind $X_1$.
              $$I_1 = \frac{1}{@{X1} + @{fix(parallel(X2, Z), 4)}} \approx @{fix(I1, 3)}$$
          - title: Take the zero-sequence share
            text: |
              The current divides inversely with the two reactances.
              $$I_0 = \frac{@{fix(I1, 3)} \times @{X2}}{@{X2} + @{Z}} \approx @{fix(I0, 3)}$$
          - title: Find the neutral current in kiloamperes
            text: |
              It is $3I_0$, and the base current is @{fix(Ib, 3)} kA.
              $$3 \times @{fix(I0, 3)} \times @{fix(Ib, 3)} \approx @{sig(3 * I0 * Ib, 3)}\ \text{kA}$$
        takeaway: A double line-to-ground fault puts the negative- and zero-sequence networks in parallel.
      - id: loop-flow
        title: Flow on one line of a loop
        skill: 6
        kind: chain
        variants:
          - {A: 300, B: 150, a: 0.1, b: 0.2, c: 0.2}
          - {A: 200, B: 400, a: 0.15, b: 0.1, c: 0.25}
          - {A: 480, B: 160, a: 0.2, b: 0.15, c: 0.05}
        let:
          s: a + b + c
          u: A * (a + c) / s
          w: B * c / s
        prompt: |
          The generators at buses 1 and 2 produce @{A} MW and @{B} MW, all for the load at bus 3. The line reactances are shown in per unit. By the DC power flow approximation, the flow on the line from bus 1 to bus 3 is most nearly:
        figures:
          - alt: Generators feed buses 1 and 2, and the load is at bus 3. The lines are @{a} from bus 1 to 2, @{b} from 1 to 3, and @{c} from 2 to 3.
            circuit: |
              generator 0.5,0
              generator 2.5,0
              wire 0.5,0 0.5,0.75
              wire 2.5,0 2.5,0.75
              bus 0,0.75 1,0.75 1 [left]
              bus 2,0.75 3,0.75 2 [right]
              wire 0.75,0.75 0.75,1.25 1,1.25
              L 1,1.25 2,1.25 j@{a} [above]
              wire 2,1.25 2.25,1.25 2.25,0.75
              wire 0.25,0.75 0.25,1
              wire 2.75,0.75 2.75,1
              L 0.25,1 0.25,2 j@{b} [left]
              L 2.75,1 2.75,2 j@{c} [right]
              bus 0,2 3,2 3 [left]
              load 1.5,2 1.5,2.75 Load
        choice:
          show: '@{fix(it, 0)} MW'
          right: {value: u + w}
          wrong:
            - value: u
              why: That counts only generator 1. Some of generator 2's output also reaches the load by way of bus 1.
            - value: A
              why: That sends each generator's output down its own direct line. Power divides among all the paths.
            - value: (A + B) * (a + c) / s
              why: That places all the generation at bus 1.
        verify: near(answer, circuit([["I",0,1,A], ["I",0,2,B], ["R",1,2,a], ["R",1,0,b], ["R",2,0,c]]).i[4])
        steps:
          - title: Divide generator 1's output
            text: |
              Its direct path has @{b} pu, and the way around through bus 2 has @{a + c} pu. Each path's share follows the other's reactance.
              $$@{A} \times \frac{@{a + c}}{@{s}} = @{u}\ \text{MW}$$
          - title: Divide generator 2's output
            text: |
              For it, line 1–3 is on the indirect path of @{a + b} pu, against a direct @{c} pu.
              $$@{B} \times \frac{@{c}}{@{s}} = @{w}\ \text{MW}$$
          - title: Superpose the two
            text: |
              The model is linear, and both parts flow from bus 1 toward bus 3.
              $$@{u} + @{w} = @{u + w}\ \text{MW}$$
        takeaway: Power follows every parallel path in inverse proportion to reactance, whatever the schedule says.
      - id: ground-fault-on-line
        title: A ground fault at the end of a line
        skill: 5
        kind: chain
        variants:
          - {V: 138, g: 0.2, g0: 0.08, t: 0.1, l: 0.12, l0: 0.42}
          - {V: 69, g: 0.3, g0: 0.12, t: 0.15, l: 0.25, l0: 0.8}
          - {V: 230, g: 0.12, g0: 0.05, t: 0.06, l: 0.02, l0: 0.07}
        let:
          X1: g + t + l
          X0: t + l0
          Ib: 1e5 / (sqrt(3) * V)
          I: 3 / (2 * X1 + X0)
        prompt: |
          The unloaded system shown is at 1.0 pu voltage, with these reactances on a 100 MVA base. The generator is solidly grounded. The transformer is delta on the generator side and solidly grounded wye on the @{V} kV side.

          | Element | $X_1 = X_2$ | $X_0$ |
          |---|---|---|
          | Generator | @{g} | @{g0} |
          | Transformer | @{t} | @{t} |
          | Line | @{l} | @{l0} |

          The current in a bolted single line-to-ground fault at bus F is most nearly:
        figures:
          - alt: A generator feeds a delta to grounded wye transformer, and then a line that ends at bus F.
            circuit: |
              generator 0,0
              wire 0,0 0.5,0
              xfmr 0.5,0 1.5,0 Δ–Yg
              wire 1.5,0 2.25,0
              bus 1.75,-0.5 1.75,0.5 @{V} kV [below]
              Z 2.25,0 3.25,0 Line
              wire 3.25,0 3.5,0
              bus 3.5,-0.5 3.5,0.5 F [below]
        choice:
          show: '@{commas(sig(it, 3))} A'
          right: {value: I * Ib}
          wrong:
            - value: 3 * Ib / (2 * X1 + X0 + g0)
              why: That includes the generator's zero-sequence reactance, which the delta winding cuts off.
            - value: I * Ib / 3
              why: That is one sequence current. The faulted phase carries the sum of three equal ones.
            - value: Ib / X1
              why: That is the three-phase fault current, which uses the positive-sequence network alone.
        verify: z1 = (g + t + l) * V^2 / 100; z0 = (t + l0) * V^2 / 100; a = polar(1, 120); M = [[1, 1, 1], [1, a^2, a], [1, a, a^2]]; d = M * diag([z0, z1, z1]) * inv(M) * [answer, 0, 0]; near(abs(d[1]), V * 1000 / sqrt(3))
        steps:
          - title: Reduce the positive and negative networks
            text: |
              Both run from the fault all the way back through the generator.
              $$@{g} + @{t} + @{l} = @{X1}$$
          - title: Reduce the zero-sequence network
            text: |
              Ground current returns through the transformer's neutral and circulates in its delta, so it never reaches the generator.
              $$@{t} + @{l0} = @{X0}$$
          - title: Connect the three in series
            text: |
              One current flows through them all, and the faulted phase carries three times that.
              $$I = \frac{3}{2(@{X1}) + @{X0}} \approx @{fix(I, 3)}\ \text{pu}$$
          - title: Convert to amperes at the fault
            text: |
              The base current for 100 MVA at @{V} kV is @{fix(Ib, 1)} A.
              $$@{fix(I, 3)} \times @{fix(Ib, 1)} \approx @{commas(sig(I * Ib, 3))}\ \text{A}$$
        takeaway: A delta winding ends the zero-sequence network, so nothing behind it enters the zero-sequence reactance.
      - id: critical-clearing-time
        title: Critical clearing time for a close-in fault
        skill: 6
        kind: chain
        variants:
          - {H: 4, P: 0.9, E: 1.15, X: 0.5}
          - {H: 6, P: 0.8, E: 1.1, X: 0.6}
          - {H: 3, P: 1.0, E: 1.2, X: 0.65}
        let:
          s: P * X / E
          d0: asin(s)
          cc: (pi - 2 * d0) * s - cos(d0)
          dc: acos(cc)
          k: 4 * H / (120 * pi * P)
        prompt: |
          A 60 Hz generator with $H = @{H}$ s delivers @{P} pu to an infinite bus at 1.0 pu. Its internal voltage is @{E} pu behind a total reactance of @{X} pu. A three-phase fault cuts its electrical output to zero, and clearing restores the original network. With constant turbine power and no damping, the critical clearing time is most nearly:
        choice:
          show: '@{fix(it, 3)} s'
          right: {value: sqrt(k * (dc - d0))}
          wrong:
            - value: sqrt(k * dc)
              why: That starts the swing from zero. The rotor is already at @{fix(d0 * 180 / pi, 1)}° when the fault begins.
            - value: sqrt(k * (pi - 2 * d0))
              why: That lets the fault last to the largest stable angle, leaving no area in which to slow down.
            - value: sqrt(k * (dc - d0) / 2)
              why: That drops the one half from the angle gained under constant acceleration.
        verify: a0 = asin(P * X / E); y = ode(f(t, q) = [q[2], 60 * pi * P / H], 0, [a0, 0], answer); near(H * y[2]^2 / (120 * pi), integrate(g(q) = E / X * sin(q) - P, y[1], pi - a0), 1e-4)
        steps:
          - title: Find the angle before the fault
            text: |
              The electrical output then equals the turbine's power.
              $$\sin\delta_0 = \frac{@{P} \times @{X}}{@{E}} \approx @{fix(s, 4)}$$
              So $\delta_0 \approx @{fix(d0, 4)}$ rad.
          - title: Balance the two areas
            text: |
              The energy gained up to $\delta_c$ must be given back by $\pi - \delta_0$. That makes $\cos\delta_c$ equal to $(\pi - 2\delta_0)\sin\delta_0 - \cos\delta_0$.
              $$\begin{aligned} &@{fix(pi - 2 * d0, 4)}(@{fix(s, 4)}) - @{fix(cos(d0), 4)} \\ &\approx @{fix(cc, 3)} \end{aligned}$$
              So $\delta_c \approx @{fix(dc, 3)}$ rad, or @{fix(dc * 180 / pi, 1)}°.
          - title: Find how long the rotor takes to get there
            text: |
              With no output, the acceleration is constant and the angle gains $\omega_sP_mt^2/(4H)$. It must gain @{fix(dc - d0, 3)} rad.
              $$t = \sqrt{\frac{4(@{H})(@{fix(dc - d0, 3)})}{377 \times @{P}}} \approx @{fix(sqrt(k * (dc - d0)), 3)}\ \text{s}$$
        takeaway: Equal areas give the critical angle, and the swing equation turns that angle into a time.
