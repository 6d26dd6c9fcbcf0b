skills:
  - Find the real, reactive and apparent power of single-phase loads
  - Size capacitors to correct a power factor
  - Move between line and phase quantities in balanced wye and delta circuits
  - Find a line's voltage drop, regulation, losses and efficiency
  - Refer voltage, current and impedance through single- and three-phase transformers
  - Find the speed, torque and efficiency of AC and DC machines
lessons:
  - id: complex-power
    title: Complex Power and Power Factor
    cards:
      - title: The power triangle
        text: |
          With **rms** phasors, the complex power into a load is
          $$\mathbf{S} = \mathbf{V}\mathbf{I}^* = P + jQ$$
          Its angle $\theta$ is the voltage's angle minus the current's, and the power factor is $\cos\theta = P/S$. A lagging (inductive) load has positive $Q$, and a leading one has negative $Q$. For a series impedance, $P = I^2R$ and $Q = I^2X$. A single-phase load's instantaneous power swings between $P - S$ and $P + S$.

          A 5 kVA load at 0.8 lagging takes 4 kW and 3 kvar. To combine loads, add their $P$ values and their signed $Q$ values, never their kVA.
        figures:
          - alt: A right triangle has a base of 4 kW, a height of 3 kvar and a hypotenuse of 5 kVA, at the angle θ to the base.
            diagram: |
              height 130
              polygon 0,0 4,0 4,3 "4 kW" "3 kvar" "5 kVA" fill
              angle 4,0 0,0 4,3 "θ"
              rightangle 0,0 4,0 4,3
      - title: Correcting the power factor
        text: |
          A parallel capacitor supplies reactive power and leaves $P$ unchanged, so the supply current falls. To move the angle from $\theta_1$ to $\theta_2$, it must supply
          $$Q_C = P(\tan\theta_1 - \tan\theta_2)$$
          Taking 12 kW from 0.6 to 0.8 lagging cuts $Q$ from 16 kvar to 9 kvar, so it needs 7 kvar.

          The $P$ here is **electrical input**. A motor's horsepower is its shaft output, so multiply by 746 W/hp and divide by the efficiency. An overexcited synchronous motor also supplies reactive power, but it adds real power of its own.
      - title: From vars to farads
        text: |
          A capacitor with the rms voltage $V$ across it supplies $Q_C = \omega CV^2$, so
          $$C = \frac{Q_C}{\omega V^2}$$
          At 60 Hz, $\omega \approx 377$ rad/s. Supplying 7 kvar at 600 V takes
          $$\frac{7000}{377 \times 600^2} \approx 51.6 \times 10^{-6}\ \text{F}$$
          In a three-phase bank, each capacitor supplies **a third** of the total. It sees the line-to-line voltage in delta, and that voltage divided by $\sqrt3$ in wye.
    problems:
      - id: powers-from-waveforms
        title: Powers from two waveforms
        skill: 1
        variants:
          - {Vm: 170, Im: 20, a: 15, b: -20}
          - {Vm: 340, Im: 12, a: -10, b: 45}
          - {Vm: 680, Im: 10, a: 40, b: 15}
        let:
          S: Vm * Im / 2
          th: a - b
        prompt: |
          The voltage across a load and the current into its + terminal, in volts and amperes, are
          $$v = @{Vm}\cos(377t @{signed(a)}^\circ)$$
          $$i = @{Im}\cos(377t @{signed(b)}^\circ)$$
          Match each quantity absorbed by the load to its value in W, var or VA.
        match:
          - left: Apparent power
            right: '$@{fix(S, 0)}$'
            why: It is the product of the rms values, which is half the product of the peaks.
          - left: Real power
            right: '$@{fix(S * cosd(th), 0)}$'
            why: Only the part of the current in phase with the voltage carries average power.
          - left: Reactive power
            right: '$@{fix(S * sind(th), 0)}$'
            why: 'The current @{th > 0 ? "lags" : "leads"} by @{abs(th)}°, so the reactive power is @{th > 0 ? "positive" : "negative"}.'
          - left: Peak of $p(t)$
            right: '$@{fix(S * (1 + cosd(th)), 0)}$'
            why: Instantaneous power swings above its average by the apparent power.
        steps:
          - title: Convert the peaks to rms and multiply
            text: |
              Each peak is divided by $\sqrt2$, so their product is halved.
              $$S = \frac{(@{Vm})(@{Im})}{2} = @{S}\ \text{VA}$$
          - title: Resolve it with the angle between voltage and current
            text: |
              The voltage's angle minus the current's is $@{th}^\circ$.
              $$@{S}\cos(@{th}^\circ) \approx @{fix(S * cosd(th), 0)}\ \text{W}$$
              $$@{S}\sin(@{th}^\circ) \approx @{fix(S * sind(th), 0)}\ \text{var}$$
          - title: Find the top of the power waveform
            text: |
              The product $vi$ is the constant $P$ plus a double-frequency wave of amplitude $S$.
              $$@{fix(S * cosd(th), 0)} + @{S} = @{fix(S * (1 + cosd(th)), 0)}\ \text{W}$$
        takeaway: Power formulas need rms values and the angle of the voltage minus that of the current.
      - id: power-in-series-load
        title: Real power in a series RLC load
        skill: 1
        variants:
          - {V: 240, R: 12, XL: 25, XC: 9}
          - {V: 120, R: 8, XL: 10, XC: 4}
          - {V: 208, R: 5, XL: 20, XC: 8}
        let:
          X: XL - XC
          Z: sqrt(R^2 + X^2)
          I: V / Z
        prompt: |
          The source voltage is an rms value. The real power that the source delivers is most nearly:
        figures:
          - alt: A @{V} V AC source drives a @{R} ohm resistor, an inductor of reactance @{XL} ohms and a capacitor of reactance @{XC} ohms, all in series.
            circuit: |
              AC 0,1 0,0 @{V} V
              R 0,0 1,0 @{R} Ω
              L 1,0 2,0 j@{XL} Ω
              C 2,0 2,1 −j@{XC} Ω
              wire 0,1 2,1
        choice:
          show: '@{fix(it / 1000, 2)} kW'
          right: {value: I^2 * R}
          wrong:
            - value: V^2 / R
              why: That puts the whole source voltage across the resistor, but the reactances take part of it.
            - value: V * I
              why: That is the apparent power. It must be multiplied by the power factor.
            - value: V^2 * R / (R^2 + (XL + XC)^2)
              why: That adds the two reactances. They have opposite signs and partly cancel.
        verify: near(answer, re(V * conj(circuit([["V",1,0,V], ["R",1,2,R], ["Z",2,3,XL * 1i], ["Z",3,0,-XC * 1i]]).i[2])))
        steps:
          - title: Combine the three impedances
            text: |
              The net reactance is $@{XL} - @{XC} = @{X}$ Ω, at right angles to the resistance.
              $$|Z| = \sqrt{@{R}^2 + @{X}^2} = @{Z}\ \Omega$$
          - title: Find the rms current
            text: |
              One current flows through all three elements.
              $$I = \frac{@{V}}{@{Z}} = @{I}\ \text{A}$$
          - title: Find the power in the resistor
            text: |
              The inductor and capacitor return all that they take, so only the resistor absorbs real power.
              $$P = (@{I})^2(@{R}) = @{I^2 * R}\ \text{W}$$
        takeaway: In a series load, real power is the current squared times the resistance alone.
      - id: feeder-with-three-loads
        title: Feeder current for three loads
        skill: 1
        kind: chain
        variants:
          - {V: 480, P1: 10, S2: 40, P3: 12}
          - {V: 240, P1: 4, S2: 25, P3: 8}
          - {V: 600, P1: 15, S2: 60, P3: 24}
        let:
          P: P1 + 0.6 * S2 + P3
          Q: 0.8 * S2 - 0.75 * P3
          S: sqrt(P^2 + Q^2)
        prompt: |
          A @{V} V rms single-phase feeder supplies three loads in parallel.

          | Load | Size | Power factor |
          |---|---|---|
          | 1 | @{P1} kW | 1.0 |
          | 2 | @{S2} kVA | 0.6 lagging |
          | 3 | @{P3} kW | 0.8 leading |

          The feeder current is most nearly:
        choice:
          show: '@{fix(it, 0)} A'
          right: {value: 1000 * S / V}
          wrong:
            - value: 1000 * (P1 + S2 + P3 / 0.8) / V
              why: That adds the three current magnitudes, but the currents are not in phase.
            - value: 1000 * sqrt(P^2 + (0.8 * S2 + 0.75 * P3)^2) / V
              why: That treats load 3 as lagging. A leading load's reactive power is negative.
            - value: 1000 * P / V
              why: That counts only real power. The feeder also carries the net @{Q} kvar.
        verify: near(answer, abs(P1 + polar(S2, -acosd(0.6)) + polar(P3 / 0.8, acosd(0.8))) * 1000 / V)
        steps:
          - title: Write each load as real and reactive power
            text: |
              Load 2 is given in kVA, so multiply by 0.6 and 0.8. Load 3 is given in kW, so multiply by $\tan\theta = -0.75$. In kVA,
              $$\begin{aligned} \mathbf{S}_1 &= @{P1} \\ \mathbf{S}_2 &= @{0.6 * S2} + j@{0.8 * S2} \\ \mathbf{S}_3 &= @{P3} - j@{0.75 * P3} \end{aligned}$$
          - title: Add the parts, then take the magnitude
            text: |
              The totals are @{P} kW and @{Q} kvar.
              $$S = \sqrt{@{P}^2 + @{Q}^2} \approx @{fix(S, 2)}\ \text{kVA}$$
          - title: Divide by the voltage
            text: |
              Apparent power is what sets the current.
              $$I = \frac{@{fix(S, 2)} \times 1000}{@{V}} \approx @{fix(1000 * S / V, 0)}\ \text{A}$$
        takeaway: Add kilowatts to kilowatts and signed kilovars to kilovars, and find the kVA last.
      - id: factor-after-capacitor
        title: Power factor after a capacitor is added
        skill: 2
        variants:
          - {S: 250, pf: 0.72, Qc: 90}
          - {S: 400, pf: 0.65, Qc: 150}
          - {S: 150, pf: 0.78, Qc: 60}
        let:
          P: S * pf
          Q: S * sqrt(1 - pf^2)
          S2: sqrt(P^2 + (Q - Qc)^2)
        prompt: |
          A plant draws @{S} kVA at a power factor of @{pf} lagging. A capacitor bank that supplies @{Qc} kvar is connected in parallel, and the voltage does not change. What is the new power factor seen by the supply?
        number:
          answer: P / S2
          decimals: 3
          tolerance: 0.003
          slips:
            - value: cos(atan(tan(acos(pf)) - Qc / S))
              why: That treats @{S} kVA as the real power. The real power is only @{P} kW.
            - value: cos(atan((Q + Qc) / P))
              why: That adds the capacitor's reactive power to the load's. It cancels part of the load's instead.
        verify: near(answer, cos(arg(polar(S, -acosd(pf)) + Qc * 1i)))
        steps:
          - title: Split the original load into its two parts
            text: |
              The real power is $(@{S})(@{pf}) = @{P}$ kW, and the reactive power completes the triangle.
              $$\sqrt{@{S}^2 - @{P}^2} \approx @{fix(Q, 1)}\ \text{kvar}$$
          - title: Subtract what the capacitors supply
            text: |
              They leave the real power as it was.
              $$@{fix(Q, 1)} - @{Qc} = @{fix(Q - Qc, 1)}\ \text{kvar}$$
          - title: Rebuild the triangle
            text: |
              The power factor is real power over the new apparent power.
              $$\frac{@{P}}{\sqrt{@{P}^2 + @{fix(Q - Qc, 1)}^2}} \approx @{fix(P / S2, 3)}$$
        takeaway: A capacitor shortens only the reactive side of the power triangle.
      - id: synchronous-motor-correction
        title: A motor that corrects its plant
        skill: 2
        kind: chain
        variants:
          - {P: 600, pf: 0.7, Pm: 200, goal: 0.95}
          - {P: 900, pf: 0.75, Pm: 300, goal: 0.92}
          - {P: 400, pf: 0.65, Pm: 150, goal: 0.9}
        let:
          t1: tan(acos(pf))
          t2: tan(acos(goal))
          Qm: P * t1 - (P + Pm) * t2
        prompt: |
          A plant draws @{P} kW at @{pf} power factor lagging. A synchronous motor that draws a further @{Pm} kW is added and overexcited, in place of a capacitor bank, until the overall power factor is @{goal} lagging. The motor's apparent power is most nearly:
        choice:
          show: '@{fix(it, 0)} kVA'
          right: {value: sqrt(Pm^2 + Qm^2)}
          wrong:
            - value: Qm
              why: That is only the motor's reactive power. Its windings also carry the @{Pm} kW.
            - value: sqrt(Pm^2 + (P * (t1 - t2))^2)
              why: That finds the allowed reactive power from @{P} kW, but the motor raises the total to @{P + Pm} kW.
            - value: Pm + Qm
              why: That adds kilowatts to kilovars directly. They are at right angles.
        verify: near(cos(arg(polar(P / pf, acosd(pf)) + Pm - 1i * sqrt(answer^2 - Pm^2))), goal)
        steps:
          - title: Find the plant's reactive power now
            text: |
              A power factor of @{pf} has $\tan\theta \approx @{fix(t1, 4)}$.
              $$(@{P})(@{fix(t1, 4)}) \approx @{fix(P * t1, 1)}\ \text{kvar}$$
          - title: Find the reactive power allowed afterward
            text: |
              The real power grows to @{P + Pm} kW, and @{goal} has $\tan\theta \approx @{fix(t2, 4)}$.
              $$(@{P + Pm})(@{fix(t2, 4)}) \approx @{fix((P + Pm) * t2, 1)}\ \text{kvar}$$
          - title: Build the motor's own power triangle
            text: |
              It supplies the difference, about @{fix(Qm, 1)} kvar, while drawing @{Pm} kW.
              $$\sqrt{@{Pm}^2 + @{fix(Qm, 1)}^2} \approx @{fix(sqrt(Pm^2 + Qm^2), 0)}\ \text{kVA}$$
        takeaway: When the correcting device draws real power, apply the target power factor to the new total.
      - id: motor-capacitor
        title: Capacitance for a single-phase motor
        skill: 2
        kind: chain
        variants:
          - {hp: 5, V: 240, eff: 80, pf: 0.7, goal: 0.95}
          - {hp: 3, V: 208, eff: 78, pf: 0.72, goal: 0.9}
          - {hp: 10, V: 230, eff: 84, pf: 0.75, goal: 0.92}
        let:
          P: hp * 746 / (eff / 100)
          t1: tan(acos(pf))
          t2: tan(acos(goal))
          Qc: P * (t1 - t2)
          k: 1e6 / (120 * pi * V^2)
        prompt: |
          A @{V} V, 60 Hz single-phase motor delivers @{hp} hp at @{eff}% efficiency and @{pf} power factor lagging (1 hp = 746 W). The parallel capacitance that raises the power factor to @{goal} lagging is most nearly:
        choice:
          show: '@{fix(it, 0)} μF'
          right: {value: k * Qc}
          wrong:
            - value: k * Qc * eff / 100
              why: That builds the power triangle on the shaft power. The supply sees the larger electrical input.
            - value: k * P * t1
              why: That cancels all the reactive power, which corrects to unity instead of @{goal}.
            - value: k * P * (1 / pf - 1 / goal)
              why: That sizes the capacitor for the fall in apparent power. It must supply the fall in reactive power.
        verify: cur = polar(hp * 74600 / (eff * V * pf), -acosd(pf)) + 1i * 120 * pi * answer * 1e-6 * V; near(cos(arg(cur)), goal) and im(cur) < 0
        steps:
          - title: Find the electrical input power
            text: |
              Horsepower is output, so the input is larger by the losses.
              $$P = \frac{@{hp}(746)}{@{eff / 100}} \approx @{fix(P, 0)}\ \text{W}$$
          - title: Find the reactive power to be supplied
            text: |
              The two power factors have tangents of @{fix(t1, 4)} and @{fix(t2, 4)}, and $P$ stays the same.
              $$\begin{aligned} Q_C &= @{fix(P, 0)}(@{fix(t1, 4)} - @{fix(t2, 4)}) \\ &\approx @{fix(Qc, 0)}\ \text{var} \end{aligned}$$
          - title: Convert vars to capacitance
            text: |
              The capacitor has the full supply voltage across it, so $Q_C = \omega CV^2$.
              $$\begin{aligned} C &= \frac{@{fix(Qc, 0)}}{377 \times @{V}^2} \\ &\approx @{fix(k * Qc, 0)}\ \mu\text{F} \end{aligned}$$
        takeaway: Convert horsepower to electrical input before sizing a motor's capacitor.
      - id: delta-capacitor-bank
        title: Capacitors for a three-phase load
        skill: 2
        kind: chain
        variants:
          - {S: 200, V: 480, pf: 0.7, goal: 0.95}
          - {S: 120, V: 600, pf: 0.65, goal: 0.9}
          - {S: 60, V: 240, pf: 0.75, goal: 0.92}
        let:
          P: S * pf
          t1: tan(acos(pf))
          t2: tan(acos(goal))
          Qc: P * (t1 - t2)
          C: 1e9 * Qc / (3 * 120 * pi * V^2)
        prompt: |
          A balanced three-phase load draws @{S} kVA at @{pf} power factor lagging from a 60 Hz supply of @{V} V line to line. Three equal capacitors connected in **delta** are to raise the power factor to @{goal} lagging. Each capacitance is most nearly:
        choice:
          show: '@{commas(sig(it, 3))} μF'
          right: {value: C}
          wrong:
            - value: 3 * C
              why: That is the value for a wye bank. A delta capacitor sees the full @{V} V and needs only a third as much capacitance.
            - value: C / pf
              why: That uses @{S} kVA as the real power, which is only @{P} kW.
            - value: C * (S - P / goal) / Qc
              why: That takes the bank's rating as the drop in kVA, but the bank has to supply the drop in kvar.
        verify: vp = V / sqrt(3); cur = polar(S * 1000 / (3 * vp), -acosd(pf)) + vp * 1i * 120 * pi * 3 * answer * 1e-6; near(cos(arg(cur)), goal) and im(cur) < 0
        steps:
          - title: Find the total reactive power to be supplied
            text: |
              The real power is $(@{S})(@{pf}) = @{P}$ kW. Multiply it by the change in $\tan\theta$.
              $$\begin{aligned} Q_C &= @{P}(@{fix(t1, 4)} - @{fix(t2, 4)}) \\ &\approx @{fix(Qc, 2)}\ \text{kvar} \end{aligned}$$
          - title: Find one capacitor's share and voltage
            text: |
              Each supplies a third, or @{fix(Qc / 3, 3)} kvar. In delta it is connected between two lines, so it sees @{V} V.
          - title: Solve for the capacitance
            text: |
              For that one capacitor, $Q = \omega CV^2$.
              $$\begin{aligned} C &= \frac{@{fix(Qc / 3, 3)} \times 1000}{377 \times @{V}^2} \\ &\approx @{sig(C, 3)}\ \mu\text{F} \end{aligned}$$
        takeaway: Size each capacitor of a bank from a third of the vars and the voltage across that capacitor.
  - id: three-phase-and-lines
    title: Three-Phase Circuits and Lines
    cards:
      - title: Line and phase quantities
        text: |
          A three-phase voltage is quoted **line to line**.

          | Connection | Voltage | Current |
          |---|---|---|
          | Wye | $V_L = \sqrt3\,V_p$ | $I_L = I_p$ |
          | Delta | $V_L = V_p$ | $I_L = \sqrt3\,I_p$ |

          In the abc sequence, phase b lags phase a by 120°, and $V_{ab}$ leads $V_{an}$ by 30°. For either connection,
          $$P = \sqrt3\,V_LI_L\cos\theta$$
          Here $\theta$ is the angle of the load impedance. A load that draws 10 A at 400 V and 0.9 power factor takes 6.24 kW.
      - title: Solve one phase
        text: |
          A balanced circuit reduces to one phase and a neutral that carries no current. Use the line-to-neutral voltage, and replace a delta load by a wye with
          $$Z_Y = \frac{Z_\Delta}{3}$$
          Suppose that 208 V feeds a delta of 33 Ω resistors through 1 Ω conductors. One phase is 120 V across $1 + 11 = 12$ Ω, so the line current is 10 A.
        figures:
          - alt: A 120 V source feeds an 11 ohm load through a 1 ohm line.
            circuit: |
              AC 0,1 0,0 120 V
              Z 0,0 2,0 Line | 1 Ω
              Z 2,0 2,1 Load | 11 Ω
              wire 0,1 2,1
      - title: Drop, regulation and loss
        text: |
          For a short line, add the drop to the receiving voltage **as phasors**, per phase. A lagging current has a negative angle.
          $$\mathbf{V}_S = \mathbf{V}_R + \mathbf{I}(R + jX)$$
          With the load removed, the receiving end rises to $|V_S|$, so
          $$\text{regulation} = \frac{|V_S| - |V_R|}{|V_R|}$$
          A three-phase line loses $3I^2R$, and a two-wire line $2I^2R$, where $R$ is for one conductor. Efficiency is delivered power over sent power: delivering 950 kW while losing 50 kW is 95% efficient.
    problems:
      - id: two-wire-run-length
        title: Longest run for a branch circuit
        skill: 4
        variants:
          - {V: 240, P: 7.2, r: 0.8, d: 3}
          - {V: 120, P: 1.8, r: 2.0, d: 3}
          - {V: 480, P: 24, r: 0.5, d: 2}
        let:
          I: 1000 * P / V
          dv: V * d / 100
          L: 1000 * dv / (2 * I * r)
        prompt: |
          A single-phase heater takes @{P} kW with @{V} V at its terminals. Each conductor of its two-wire circuit has @{r} Ω per 1,000 ft and negligible reactance. The voltage drop may not exceed @{d}% of the heater's voltage. How far from the panel can the heater be?
        number:
          answer: L
          decimals: 0
          unit: ft
          slips:
            - value: 2 * L
              why: That is the total length of conductor. The current goes out and back, so the distance is half of it.
            - value: 2 * L / sqrt(3)
              why: That uses the three-phase factor $\sqrt3$. A single-phase circuit drops voltage along two conductors.
        verify: w = r * answer / 1000; c = circuit([["V",1,0,V * (1 + d / 100)], ["R",1,2,w], ["R",2,3,V^2 / (1000 * P)], ["R",3,0,w]]); near(c.v[2] - c.v[3], V)
        steps:
          - title: Find the load current
            text: |
              A heater has unity power factor.
              $$I = \frac{@{1000 * P}}{@{V}} = @{I}\ \text{A}$$
          - title: Find the resistance that the limit allows
            text: |
              The drop may be @{d}% of @{V} V, which is @{dv} V.
              $$R = \frac{@{dv}}{@{I}} = @{dv / I}\ \Omega$$
          - title: Share it between the two conductors
            text: |
              Every foot of distance adds two feet of wire.
              $$\frac{@{dv / I}}{2 \times @{r}} \times 1000 = @{L}\ \text{ft}$$
        takeaway: Single-phase voltage drop uses twice the one-way length.
      - id: delta-load-power
        title: Power taken by a delta load
        skill: 3
        variants:
          - {V: 480, R: 24, X: 18}
          - {V: 208, R: 12, X: 5}
          - {V: 600, R: 18, X: 24}
        let:
          Z: sqrt(R^2 + X^2)
          Ip: V / Z
          P: 3 * Ip^2 * R / 1000
        prompt: |
          Three impedances of $@{R} + j@{X}$ Ω are connected as shown to a balanced three-phase supply of @{V} V line to line. The total real power is most nearly:
        figures:
          - alt: One impedance Z joins lines a and b, a second joins b and c, and a third joins a and c.
            circuit: |
              terminal 0,0 a
              terminal 0,1 b
              terminal 0,2 c
              wire 0,0 2,0
              wire 0,1 1,1
              wire 0,2 2,2
              Z 1,0 1,1 Z
              Z 1,1 1,2 Z
              Z 2,0 2,2 Z
        choice:
          show: '@{fix(it, 1)} kW'
          right: {value: P}
          wrong:
            - value: P / 3
              why: That gives each impedance the line-to-neutral voltage, as in a wye. Each of these is across two lines.
            - value: P / sqrt(3)
              why: That puts the current in one impedance into $\sqrt3\,V_LI_L\cos\theta$. The line current is $\sqrt3$ times larger.
            - value: P * Z / R
              why: That is the apparent power in kVA, without the power factor.
        verify: z = R + X * 1i; ia = (polar(V, 30) - polar(V, 150)) / z; near(answer * 1000, 3 * re(V / sqrt(3) * conj(ia)))
        steps:
          - title: Identify the connection
            text: |
              Each impedance joins two lines and there is no common point, so this is a delta. Each sees the full @{V} V.
          - title: Find the current in one impedance
            text: |
              Divide by the magnitude of the impedance.
              $$I_p = \frac{@{V}}{\sqrt{@{R}^2 + @{X}^2}} = @{Ip}\ \text{A}$$
          - title: Add the power in the three resistances
            text: |
              The reactances take no average power.
              $$P = 3(@{Ip})^2(@{R}) = @{commas(P * 1000)}\ \text{W}$$
        takeaway: A delta takes three times the power of the same impedances in wye.
      - id: phase-b-current
        title: A line current as a phasor
        skill: 3
        kind: chain
        variants:
          - {V: 480, Z: 12, th: 25}
          - {V: 208, Z: 8, th: 20}
          - {V: 600, Z: 10, th: 15}
        let:
          I: V / sqrt(3) / Z
        prompt: |
          A balanced abc-sequence source has $\mathbf{V}_{ab} = @{V}\angle 0^\circ$ V. It feeds a wye load of $@{Z}\angle @{th}^\circ$ Ω per phase through lines of negligible impedance. The current $\mathbf{I}_b$ flowing toward the load is most nearly:
        choice:
          show: '$@{phasor(it, 3, 0)}$ A'
          right: {value: 'polar(I, -150 - th)'}
          wrong:
            - value: polar(I, -120 - th)
              why: That puts $\mathbf{V}_{an}$ at 0°, but the reference here is $\mathbf{V}_{ab}$, which leads it by 30°.
            - value: polar(I, -90 - th)
              why: That shifts by 30° the wrong way. The line-to-neutral voltage lags the line-to-line voltage.
            - value: polar(I * sqrt(3), -120 - th)
              why: That divides $\mathbf{V}_{bc}$ by the impedance, which gives the current inside a delta load.
        verify: z = polar(Z, th); near(answer * z * polar(1, 120) - answer * z, V + 0i)
        steps:
          - title: Convert to a line-to-neutral voltage
            text: |
              In the abc sequence, $\mathbf{V}_{an}$ is $\sqrt3$ times smaller than $\mathbf{V}_{ab}$ and lags it by 30°.
              $$\mathbf{V}_{an} \approx @{phasor(polar(V / sqrt(3), -30), 4, 0)}\ \text{V}$$
          - title: Move to phase b
            text: |
              Phase b follows 120° behind phase a.
              $$\mathbf{V}_{bn} \approx @{phasor(polar(V / sqrt(3), -150), 4, 0)}\ \text{V}$$
          - title: Divide by the impedance of that phase
            text: |
              In a wye, the line current is the phase current. Divide the magnitudes and subtract the angles.
              $$\begin{aligned} \mathbf{I}_b &= \frac{@{phasor(polar(V / sqrt(3), -150), 4, 0)}}{@{Z}\angle @{th}^\circ} \\ &\approx @{phasor(polar(I, -150 - th), 3, 0)}\ \text{A} \end{aligned}$$
        takeaway: Going from line-to-line to line-to-neutral voltage changes the angle by 30° as well as the magnitude.
      - id: feeder-efficiency
        title: Efficiency of a three-phase feeder
        skill: 4
        kind: chain
        variants:
          - {P: 1500, V: 4.16, pf: 0.8, R: 0.5, X: 0.9}
          - {P: 5000, V: 12.47, pf: 0.85, R: 1.4, X: 2.6}
          - {P: 4000, V: 13.8, pf: 0.75, R: 2.2, X: 3.5}
        let:
          I: P / (sqrt(3) * V * pf)
          loss: 3 * I^2 * R / 1000
        prompt: |
          A three-phase feeder has an impedance of $@{R} + j@{X}$ Ω per conductor. It delivers @{commas(P)} kW at @{pf} power factor lagging to a balanced load whose line-to-line voltage is @{V} kV. The feeder's efficiency is most nearly:
        choice:
          show: '@{fix(it, 1)}%'
          right: {value: 100 * P / (P + loss)}
          wrong:
            - value: 100 * P / (P + loss / 3)
              why: That counts the loss in only one of the three conductors.
            - value: 100 * P / (P + loss * pf^2)
              why: That finds the current as if the power factor were 1. The reactive part of the current heats the line too.
            - value: 100 * P / (P + 3 * loss)
              why: That leaves $\sqrt3$ out of the line current, which triples the loss.
        verify: vr = V * 1000 / sqrt(3); cur = conj(polar(P * 1000 / (3 * pf), acosd(pf)) / vr); near(answer / 100 * 3 * re((vr + cur * (R + X * 1i)) * conj(cur)), P * 1000)
        steps:
          - title: Find the line current
            text: |
              Solve $P = \sqrt3\,V_LI\cos\theta$. Kilowatts over kilovolts give amperes.
              $$I = \frac{@{P}}{\sqrt3(@{V})(@{pf})} \approx @{fix(I, 1)}\ \text{A}$$
          - title: Find the heat in the three conductors
            text: |
              The reactance drops voltage but dissipates nothing, so only the resistance counts.
              $$\frac{3(@{fix(I, 1)})^2(@{R})}{1000} \approx @{fix(loss, 1)}\ \text{kW}$$
          - title: Compare delivered power with sent power
            text: |
              The source supplies the load and the loss.
              $$\eta = \frac{@{P}}{@{P} + @{fix(loss, 1)}} \approx @{pct(P / (P + loss), 1)}$$
        takeaway: Line loss depends on the whole current, so a low power factor lowers efficiency.
      - id: delta-through-line
        title: Voltage at a delta load behind a line
        skill: 3
        kind: chain
        variants:
          - {V: 480, r: 1, x: 2, R: 21, X: 12}
          - {V: 208, r: 0.5, x: 1, R: 34.5, X: 12}
          - {V: 600, r: 1, x: 1, R: 33, X: 24}
        let:
          zy: (R + X * 1i) / 3
          zl: r + x * 1i
          I: V / sqrt(3) / abs(zy + zl)
          VL: sqrt(3) * I * abs(zy)
        prompt: |
          A balanced three-phase source of @{V} V line to line feeds a delta load of $@{R} + j@{X}$ Ω per phase. Each of the three conductors has an impedance of $@{r} + j@{x}$ Ω. The voltage across each load impedance is most nearly:
        choice:
          show: '@{fix(it, 0)} V'
          right: {value: VL}
          wrong:
            - value: V * abs(3 * zy / (3 * zy + zl))
              why: That puts the delta impedance straight into the one-phase circuit. It must be divided by 3 first.
            - value: VL / sqrt(3)
              why: That is the line-to-neutral voltage of the equivalent wye. A delta branch sees the line-to-line voltage.
            - value: V * abs(zy / (zy + 2 * zl))
              why: That adds a return conductor to the one-phase circuit. A balanced system has no drop in its return.
        verify: p = V / sqrt(3); w = r + x * 1i; z = R + X * 1i; c = circuit([["V",1,0,polar(p, 0)], ["V",2,0,polar(p, -120)], ["V",3,0,polar(p, 120)], ["Z",1,4,w], ["Z",2,5,w], ["Z",3,6,w], ["Z",4,5,z], ["Z",5,6,z], ["Z",6,4,z]]); near(answer, abs(c.v[4] - c.v[5]))
        steps:
          - title: Draw one phase of the equivalent wye
            text: |
              Divide the delta impedance by 3 and the line voltage by $\sqrt3$. The line and load are then in series.
            figures:
              - alt: A @{fix(V / sqrt(3), 1)} V source feeds the line impedance in series with a load of @{R / 3} + j@{X / 3} ohms.
                circuit: |
                  AC 0,1 0,0 @{fix(V / sqrt(3), 1)} V
                  Z 0,0 1.5,0 @{r} + j@{x} Ω
                  Z 1.5,0 1.5,1 @{R / 3} + j@{X / 3} Ω
                  wire 0,1 1.5,1
          - title: Find the line current
            text: |
              The two impedances add to $@{rect(zy + zl, "j")}$ Ω, whose magnitude is @{abs(zy + zl)} Ω.
              $$I = \frac{@{fix(V / sqrt(3), 1)}}{@{abs(zy + zl)}} \approx @{fix(I, 2)}\ \text{A}$$
          - title: Return to a line-to-line voltage at the load
            text: |
              The wye impedance has a magnitude of @{sig(abs(zy), 4)} Ω. Each real delta branch has $\sqrt3$ times the voltage across it.
              $$\sqrt3(@{fix(I, 2)})(@{sig(abs(zy), 4)}) \approx @{fix(VL, 0)}\ \text{V}$$
        takeaway: With line impedance present, change a delta to a wye, solve one phase, and convert back.
      - id: short-line-regulation
        title: Regulation of a short line
        skill: 4
        kind: chain
        variants:
          - {S: 6, V: 13.8, R: 1.2, X: 3.5}
          - {S: 20, V: 34.5, R: 2.5, X: 8}
          - {S: 40, V: 69, R: 3, X: 11}
        let:
          Vr: 1000 * V / sqrt(3)
          I: 1000 * S / (sqrt(3) * V)
          dv: I * (0.8 - 0.6i) * (R + X * 1i)
          Vs: abs(Vr + dv)
        prompt: |
          The short three-phase line shown has the given impedance in each phase. At full load it delivers @{S} MVA at 0.8 power factor lagging, with @{V} kV line to line at the load. The sending voltage is held constant. The voltage regulation is most nearly:
        figures:
          - alt: A one-line diagram shows a generator, a sending bus, a line of @{R} + j@{X} ohms, and a @{V} kV bus with a @{S} MVA load.
            circuit: |
              generator 0,0
              wire 0,0 0.75,0
              bus 0.75,-0.5 0.75,0.5
              Z 0.75,0 2.75,0 @{R} + j@{X} Ω
              bus 2.75,-0.5 2.75,0.5 @{V} kV
              load 2.75,0 3.5,0 @{S} MVA
        choice:
          show: '@{fix(it, 1)}%'
          right: {value: 100 * (Vs / Vr - 1)}
          wrong:
            - value: 100 * abs(dv) / Vr
              why: That adds the size of the drop to the load voltage, but the two are not in phase.
            - value: 100 * (abs(1000 * V + dv) / (1000 * V) - 1)
              why: That adds one phase's drop to the line-to-line voltage. It belongs with the line-to-neutral voltage.
            - value: 100 * (abs(Vr + I * (R + X * 1i)) / Vr - 1)
              why: That puts the current in phase with the voltage. A lagging current turns much of the reactive drop into line with it.
        verify: z = polar(V^2 / S, acosd(0.8)); near(abs(circuit([["V",1,0,1 + answer / 100], ["Z",1,2,R + X * 1i], ["Z",2,0,z]]).v[2]), 1)
        steps:
          - title: Find one phase's voltage and current
            text: |
              Take the load's line-to-neutral voltage as the reference.
              $$V_R = \frac{@{commas(1000 * V)}}{\sqrt3} \approx @{commas(Vr)}\ \text{V}$$
              $$I = \frac{@{commas(1000 * S)}}{\sqrt3(@{V})} \approx @{fix(I, 1)}\ \text{A}$$
          - title: Find the drop as a phasor
            text: |
              The lagging current is $I(0.8 - j0.6)$. Multiplying that bracket by the line impedance gives $@{rect(dv / I, "j")}$ Ω, so
              $$\begin{aligned} \mathbf{I}Z &= @{fix(I, 1)} \times (@{rect(dv / I, "j")}) \\ &\approx @{fix(re(dv), 0)} + j@{fix(im(dv), 0)}\ \text{V} \end{aligned}$$
          - title: Add it to the load voltage
            text: |
              The real part of the drop adds directly, and the imaginary part at right angles.
              $$\begin{aligned} |V_S| &= \sqrt{@{fix(Vr + re(dv), 1)}^2 + @{fix(im(dv), 0)}^2} \\ &\approx @{commas(Vs)}\ \text{V} \end{aligned}$$
          - title: Compare no load with full load
            text: |
              With no current there is no drop, so the receiving end rises to $|V_S|$.
              $$\frac{@{commas(Vs)} - @{commas(Vr)}}{@{commas(Vr)}} \approx @{pct(Vs / Vr - 1, 1)}$$
        takeaway: Regulation compares voltage magnitudes, but the drop must first be added per phase as a phasor.
  - id: transformers-and-machines
    title: Transformers and Machines
    cards:
      - title: Transformers
        text: |
          An ideal transformer with the turns ratio $a = N_1/N_2$ divides voltage by $a$ and multiplies current by $a$. A secondary impedance appears at the primary as
          $$Z_1 = a^2Z_2$$
          So 2 Ω behind a 3:1 transformer looks like 18 Ω. In a three-phase bank, $a$ relates the **winding** quantities. Convert line values to winding values on each side by the wye and delta rules.

          A real transformer has a core loss that is constant at rated voltage, measured on open circuit. Its copper loss, measured on short circuit, grows with the **square** of the current.
      - title: Induction motors
        text: |
          The field of a $p$-pole machine turns at $n_s = 120f/p$ rpm. An induction rotor lags it by the slip
          $$s = \frac{n_s - n}{n_s}$$
          A two-pole, 60 Hz motor at 3,528 rpm has $s = 72/3600 = 0.02$.

          Input power less the stator losses crosses the air gap. The fraction $s$ of that **air-gap power** heats the rotor, and the rest becomes mechanical power. Subtract friction and windage to reach the shaft. Torque is power divided by the speed $\omega = 2\pi n/60$.
      - title: Synchronous and DC machines
        text: |
          One phase of a synchronous generator is an internal voltage behind the synchronous reactance:
          $$\mathbf{E} = \mathbf{V} + jX_s\mathbf{I}$$
          A DC motor's armature is a back emf behind a resistance:
          $$E = V - I_aR_a$$
          The emf is proportional to flux times speed, and the torque to flux times armature current. At constant flux, a motor whose emf falls from 200 V to 190 V slows by 5%, say from 1,000 rpm to 950 rpm.
    problems:
      - id: reflected-load-voltage
        title: Load voltage behind a transformer
        skill: 5
        variants:
          - {V: 240, R: 8, X: 30, a: 4, RL: 2}
          - {V: 480, R: 5, X: 60, a: 5, RL: 3}
          - {V: 120, R: 4, X: 10, a: 2, RL: 5}
        let:
          Rr: a^2 * RL
          Z: sqrt((R + Rr)^2 + X^2)
          I: V / Z
        prompt: |
          The transformer is ideal, with a primary-to-secondary turns ratio of @{a}:1. The source voltage is rms. The magnitude of the voltage across the @{RL} Ω load is most nearly:
        figures:
          - alt: A @{V} V source feeds the primary of a @{a} to 1 transformer through @{R} + j@{X} ohms. The secondary feeds a @{RL} ohm resistor.
            circuit: |
              AC 0,1 0,0 @{V} V
              Z 0,0 1.25,0 @{R} + j@{X} Ω
              transformer 1.25,0 @{a}:1
              wire 0,1 1.25,1
              wire 2.25,0 2.75,0
              R 2.75,0 2.75,1 @{RL} Ω
              wire 2.25,1 2.75,1
        choice:
          show: '@{fix(it, 1)} V'
          right: {value: I * a * RL}
          wrong:
            - value: V / a
              why: That puts the whole source voltage on the primary and ignores the drop in the series impedance.
            - value: V * RL / sqrt((R + a * RL)^2 + X^2)
              why: That reflects the load by the turns ratio. Impedance scales with its square.
            - value: V * a * RL / (R + Rr + X)
              why: That adds the reactance to the resistances as if they were in phase.
        verify: near(abs(answer * a + answer / RL / a * (R + X * 1i)), V)
        steps:
          - title: Refer the load to the primary
            text: |
              The primary has @{a} times the voltage and 1/@{a} of the current, so it sees
              $$@{a}^2 \times @{RL} = @{Rr}\ \Omega$$
          - title: Find the primary current
            text: |
              The source now drives $@{R + Rr} + j@{X}$ Ω in all.
              $$I_1 = \frac{@{V}}{\sqrt{@{R + Rr}^2 + @{X}^2}} \approx @{fix(I, 3)}\ \text{A}$$
          - title: Go back to the secondary
            text: |
              The load carries @{a} times the primary current.
              $$V_2 = @{a}(@{fix(I, 3)})(@{RL}) \approx @{fix(I * a * RL, 1)}\ \text{V}$$
        takeaway: Reflect the load by the square of the turns ratio, solve one loop, and then transform back.
      - id: transformer-part-load-efficiency
        title: Transformer efficiency at part load
        skill: 5
        variants:
          - {S: 25, oc: 200, sc: 600, x: 60, pf: 0.8}
          - {S: 10, oc: 120, sc: 320, x: 50, pf: 0.75}
          - {S: 50, oc: 300, sc: 1000, x: 40, pf: 0.7}
        let:
          P: 10 * S * x * pf
          cu: sc * (x / 100)^2
        prompt: |
          A @{S} kVA single-phase transformer takes @{oc} W in an open-circuit test at rated voltage, and @{sc} W in a short-circuit test at rated current. What is its efficiency when it delivers @{x}% of its rated kVA at rated voltage and @{pf} power factor?
        number:
          answer: 100 * P / (P + oc + cu)
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * P / (P + oc + sc * x / 100)
              why: That scales the copper loss in proportion to the load. It goes with the square of the current.
            - value: 100 * P / (P + oc + sc)
              why: That keeps the full-load copper loss, although the current is only @{x}% of rated.
            - value: 100 * P / (P + pf * (oc + cu))
              why: That uses the output in volt-amperes. Efficiency compares real powers.
        verify: rated = S * 1000 / 240; cur = rated * x / 100; near(240 * cur * pf * (100 / answer - 1), oc + cur^2 * sc / rated^2)
        steps:
          - title: Find the real power delivered
            text: |
              The load is @{S * x / 100} kVA, and the power factor picks out its real part.
              $$(@{commas(10 * S * x)})(@{pf}) = @{commas(P)}\ \text{W}$$
          - title: Adjust each test's loss to this load
            text: |
              The open-circuit test gives the core loss, which stays at @{oc} W. The short-circuit test gives the copper loss at rated current, which scales as $I^2$.
              $$(@{x / 100})^2(@{sc}) = @{cu}\ \text{W}$$
          - title: Divide output by input
            text: |
              The input covers the output and @{oc + cu} W of losses.
              $$\eta = \frac{@{commas(P)}}{@{commas(P + oc + cu)}} \approx @{pct(P / (P + oc + cu), 1)}$$
        takeaway: Core loss stays fixed with load, while copper loss follows the square of the load fraction.
      - id: delta-wye-bank-current
        title: Primary current of a delta-wye bank
        skill: 5
        kind: chain
        variants:
          - {V: 4160, a: 15, R: 0.8}
          - {V: 2400, a: 20, R: 0.3}
          - {V: 13800, a: 40, R: 0.25}
        let:
          v2: V / a
          i2: v2 / R
          IL: sqrt(3) * i2 / a
        prompt: |
          Three ideal single-phase transformers, each with a turns ratio of @{a}:1, form a step-down bank with a **delta** primary and a **wye** secondary. The primary is supplied at @{commas(V)} V line to line. The secondary feeds a balanced wye load of @{R} Ω per phase. The primary line current is most nearly:
        choice:
          show: '@{sig(it, 3)} A'
          right: {value: IL}
          wrong:
            - value: IL / sqrt(3)
              why: That is the current in one primary winding. Each line feeds two windings of the delta and carries $\sqrt3$ times as much.
            - value: IL / 3
              why: That applies @{a}:1 to the two line-to-line voltages. The ratio belongs to the windings, and each secondary winding is line to neutral.
            - value: IL * sqrt(3)
              why: That puts the secondary's line-to-line voltage across each resistor, but a wye load sees the line-to-neutral voltage.
        verify: near(sqrt(3) * V * answer, 3 * (V / a)^2 / R)
        steps:
          - title: Follow the voltage through one transformer
            text: |
              A delta winding has the full line voltage. Its secondary winding lies between a line and the neutral.
              $$V_2 = \frac{@{commas(V)}}{@{a}} \approx @{fix(v2, 1)}\ \text{V}$$
          - title: Find the secondary winding current
            text: |
              Each winding feeds one resistor of the wye load.
              $$I_2 = \frac{@{fix(v2, 1)}}{@{R}} \approx @{fix(i2, 1)}\ \text{A}$$
          - title: Carry it back to the primary line
            text: |
              The primary winding carries 1/@{a} of that, and a delta's line current is $\sqrt3$ times its winding current.
              $$I_L = \sqrt3 \times \frac{@{fix(i2, 1)}}{@{a}} \approx @{sig(IL, 3)}\ \text{A}$$
        takeaway: A bank's turns ratio relates windings, so convert between line and winding values on each side.
      - id: generator-internal-voltage
        title: Internal voltage of a synchronous generator
        skill: 6
        kind: chain
        variants:
          - {S: 10, V: 13.8, X: 15}
          - {S: 2.5, V: 4.16, X: 6}
          - {S: 5, V: 6.6, X: 8}
        let:
          Vp: V / sqrt(3)
          I: S / (sqrt(3) * V)
          d: I * X
          E: abs(Vp + d * (0.6 + 0.8i))
        prompt: |
          A wye-connected, round-rotor synchronous generator delivers @{S} MVA at 0.8 power factor lagging, with @{V} kV line to line at its terminals. Its synchronous reactance is @{X} Ω per phase, and its resistance is negligible. The internal generated voltage **per phase** is most nearly:
        choice:
          show: '@{sig(it, 3)} kV'
          right: {value: E}
          wrong:
            - value: abs(Vp + d * (-0.6 + 0.8i))
              why: That gives the current a positive angle, which describes a leading load.
            - value: abs(Vp + d * 1i)
              why: That puts the whole reactive drop at right angles to the voltage, which is true only at unity power factor.
            - value: abs(V + d * (0.6 + 0.8i))
              why: That uses the line-to-line terminal voltage in a per-phase equation.
        verify: z = polar(V^2 / S, acosd(0.8)); near(sqrt(3) * abs(circuit([["V",1,0,answer], ["Z",1,2,X * 1i], ["Z",2,0,z]]).v[2]), V)
        steps:
          - title: Reduce the terminal values to one phase
            text: |
              Each winding of a wye has the line-to-neutral voltage and the line current.
              $$V = \frac{@{V}}{\sqrt3} \approx @{fix(Vp, 3)}\ \text{kV}$$
              $$I = \frac{@{S}}{\sqrt3(@{V})} \approx @{fix(I, 4)}\ \text{kA}$$
          - title: Find the drop across the reactance
            text: |
              Its size is $(@{X})(@{fix(I, 4)}) \approx @{fix(d, 3)}$ kV. The current points along $0.8 - j0.6$, and multiplying by $j$ turns that into $0.6 + j0.8$.
              $$jX_s\mathbf{I} \approx @{fix(0.6 * d, 3)} + j@{fix(0.8 * d, 3)}\ \text{kV}$$
          - title: Add the drop to the terminal voltage
            text: |
              A generator's internal voltage is $\mathbf{V} + jX_s\mathbf{I}$, so the real parts add to @{fix(Vp + 0.6 * d, 2)} kV.
              $$\sqrt{@{fix(Vp + 0.6 * d, 2)}^2 + @{fix(0.8 * d, 2)}^2} \approx @{sig(E, 3)}\ \text{kV}$$
        takeaway: A lagging load makes a generator's internal voltage much larger than its terminal voltage.
      - id: induction-shaft-torque
        title: Shaft torque of an induction motor
        skill: 6
        kind: chain
        variants:
          - {p: 4, n: 1710, V: 460, I: 30, pf: 0.85, st: 1.5, fw: 0.5}
          - {p: 6, n: 1128, V: 460, I: 50, pf: 0.82, st: 2.8, fw: 0.9}
          - {p: 8, n: 855, V: 230, I: 40, pf: 0.8, st: 1.1, fw: 0.3}
        let:
          ns: 7200 / p
          s: 1 - n / ns
          Pin: sqrt(3) * V * I * pf / 1000
          Pg: Pin - st
          Po: Pg * (1 - s) - fw
          w: n * pi / 30
        prompt: |
          A three-phase, 60 Hz induction motor with @{p} poles runs at @{commas(n)} rpm. It draws @{I} A at @{V} V line to line and @{pf} power factor. Stator copper and core losses total @{st} kW, and friction and windage take @{fw} kW. Neglecting stray losses, the shaft torque is most nearly:
        choice:
          show: '@{fix(it, 0)} N·m'
          right: {value: 1000 * Po / w}
          wrong:
            - value: 1000 * (Pg - fw) / w
              why: That subtracts only the listed losses. The slip shows that the rotor's copper takes @{pct(s)} of the air-gap power too.
            - value: 1000 * Pg * (1 - s) / w
              why: That is the torque developed in the air gap, before friction and windage take their share.
            - value: 1000 * Po / (ns * pi / 30)
              why: That divides the shaft power by the synchronous speed, but the shaft turns at @{commas(n)} rpm.
        verify: gap = (answer + fw * 1000 / (2 * pi * n / 60)) * 4 * pi * 60 / p; near(gap + st * 1000, 3 * V / sqrt(3) * I * pf)
        steps:
          - title: Find the power that crosses the air gap
            text: |
              The input is $\sqrt3\,V_LI\cos\theta$, here with the voltage in kilovolts.
              $$\sqrt3(@{V / 1000})(@{I})(@{pf}) \approx @{fix(Pin, 2)}\ \text{kW}$$
              The stator keeps @{st} kW, so @{fix(Pg, 2)} kW reaches the rotor.
          - title: Find the slip
            text: |
              The field turns at $120(60)/@{p} = @{ns}$ rpm.
              $$s = \frac{@{ns} - @{n}}{@{ns}} = @{s}$$
          - title: Take off the rotor's losses
            text: |
              The fraction $s$ of the air-gap power heats the rotor. Friction and windage come out of what remains.
              $$(@{1 - s})(@{fix(Pg, 2)}) - @{fw} \approx @{fix(Po, 2)}\ \text{kW}$$
          - title: Divide by the shaft speed
            text: |
              The shaft turns at $2\pi(@{n})/60 \approx @{fix(w, 1)}$ rad/s.
              $$T = \frac{@{fix(Po, 2)} \times 1000}{@{fix(w, 1)}} \approx @{fix(1000 * Po / w, 0)}\ \text{N}\cdot\text{m}$$
        takeaway: Rotor copper loss is seldom listed, because it is the slip times the air-gap power.
      - id: dc-field-weakening
        title: Speed of a DC motor with a weaker field
        skill: 6
        kind: chain
        variants:
          - {V: 240, Ra: 0.5, Ia: 48, n: 1200, k: 80}
          - {V: 125, Ra: 0.4, Ia: 30, n: 1500, k: 75}
          - {V: 500, Ra: 0.6, Ia: 70, n: 900, k: 70}
        let:
          f: k / 100
          E1: V - Ia * Ra
          I2: Ia / f
          E2: V - I2 * Ra
          n2: n * E2 / E1 / f
        prompt: |
          A separately excited DC motor has an armature resistance of @{Ra} Ω. With @{V} V on its armature, it draws @{Ia} A and runs at @{commas(n)} rpm. The field flux is then cut to @{k}% of its former value, while the armature voltage and the developed torque stay the same. The new steady speed is most nearly:
        choice:
          show: '@{commas(sig(it, 3))} rpm'
          right: {value: n2}
          wrong:
            - value: n / f
              why: That keeps the back emf unchanged. The same torque now needs more current, so the armature drop grows.
            - value: n * E2 / E1
              why: That makes speed proportional to emf alone, which holds only at constant flux.
            - value: n * (V - Ia * f * Ra) / E1 / f
              why: That lowers the current along with the flux. To hold the torque, the current must rise.
        verify: K = (V - Ia * Ra) / n; near(K * k / 100 * (V - K * k / 100 * answer) / Ra, K * Ia)
        steps:
          - title: Use the torque to find the new current
            text: |
              Torque is proportional to flux times armature current, so less flux needs more current.
              $$I_{a2} = \frac{@{Ia}}{@{f}} = @{I2}\ \text{A}$$
          - title: Find the back emf before and after
            text: |
              It is the supply less the drop in the armature resistance.
              $$E_1 = @{V} - (@{Ia})(@{Ra}) = @{E1}\ \text{V}$$
              $$E_2 = @{V} - (@{I2})(@{Ra}) = @{E2}\ \text{V}$$
          - title: Scale the speed
            text: |
              The emf is proportional to flux times speed, so speed follows emf divided by flux.
              $$\begin{aligned} n_2 &= @{n} \times \frac{@{E2}}{@{E1}} \times \frac{1}{@{f}} \\ &\approx @{commas(sig(n2, 3))}\ \text{rpm} \end{aligned}$$
        takeaway: Weakening a DC motor's field at constant torque raises its current and, normally, its speed.
