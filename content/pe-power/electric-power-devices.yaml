skills:
  - Get a transformer's impedance, efficiency and regulation from its tests
  - Find the allowable load on autotransformers and paralleled transformers
  - Rate capacitors and reactors at their actual voltage and frequency
  - Size a battery for its duty
  - Size photovoltaic strings and arrays for temperature
  - Estimate a wind turbine's power and yearly energy
lessons:
  - id: transformers
    title: Testing and Loading Transformers
    cards:
      - title: Two tests give the whole model
        text: |
          The **open-circuit** test, at rated voltage, measures core loss and the parallel magnetizing branch. The **short-circuit** test measures the series impedance:
          $$Z = \frac{V}{I} \qquad R = \frac{P}{I^2}$$
          Ohms belong to the side where the meters were, and move across by the turns ratio squared.

          Copper loss follows the square of the load while core loss is constant, and efficiency peaks where the two are equal. Regulation is the rise from full load to no load. In per unit it is $|1 + \mathbf I\mathbf Z| - 1$, or roughly $R\cos\theta + X\sin\theta$ for a lagging load.
      - title: An autotransformer transforms only part of its load
        text: |
          Put a transformer's two windings in series, and each can still carry its rated current. The series winding carries the whole current of the high side, so
          $$S_\text{auto} = S_\text{winding} \times \frac{V_H}{V_H - V_L}$$
          A 5 kVA, 240–24 V unit that boosts 240 V to 264 V can pass 55 kVA.

          The price is impedance. On the new rating, the per-unit impedance is smaller by the same factor, so fault currents are much higher.
      - title: Paralleled transformers share one voltage drop
        text: |
          A transformer's per-unit drop is its per-unit loading times its own nameplate impedance. In parallel the drops are equal, so the unit with the **lowest percent impedance** fills first.

          If a 4% unit is fully loaded, a 5% unit beside it is at only $4/5 = 80\%$ of its rating, whatever their sizes.

          Unequal ratios add a **circulating** current, even at no load. It equals the difference in open-circuit voltage divided by the two impedances in series, on a common base.
    problems:
      - id: magnetizing-reactance
        title: Magnetizing reactance from an open-circuit test
        skill: 1
        variants:
          - {S: 50, H: 2400, I: 1.5, P: 216}
          - {S: 25, H: 7200, I: 0.6, P: 84}
          - {S: 100, H: 4800, I: 2.1, P: 300}
        let:
          Ic: P / 240
          Im: sqrt(I^2 - Ic^2)
          a: H / 240
          k: 240 * a^2 / 1000
        prompt: |
          A @{S} kVA, @{commas(H)}–240 V single-phase transformer takes @{I} A and @{P} W with 240 V on its low-voltage winding and the other winding open. In the usual parallel model of the core, the magnetizing reactance referred to the **high-voltage** side is most nearly:
        choice:
          show: '@{sig(it, 3)} kΩ'
          right: {value: k / Im}
          wrong:
            - value: k / I
              why: That uses the whole exciting current, part of which supplies the core loss.
            - value: k / Ic
              why: That uses the in-phase current, which gives the core-loss resistance.
            - value: k / Im / a
              why: That refers the reactance by the turns ratio. Impedance moves by the ratio squared.
        verify: near(hypot(P, H^2 / (answer * 1000)), 240 * I)
        steps:
          - title: Split the exciting current
            text: |
              The loss takes $@{P}/240 = @{Ic}$ A in phase with the voltage. The magnetizing current is at right angles to that.
              $$I_m = \sqrt{@{I}^2 - @{Ic}^2} \approx @{sig(Im, 4)}\ \text{A}$$
          - title: Find the reactance on the test side
            text: |
              The branch has the full test voltage across it.
              $$X_m = \frac{240}{@{sig(Im, 4)}} \approx @{sig(240 / Im, 4)}\ \Omega$$
          - title: Refer it across the transformer
            text: |
              The turns ratio is @{a}, and ohms scale by its square.
              $$@{sig(240 / Im, 4)}\ \Omega \times @{a}^2 \approx @{sig(k / Im, 3)}\ \text{k}\Omega$$
        takeaway: Test results are in the ohms of the metered side and move across by the turns ratio squared.
      - id: peak-efficiency
        title: The best efficiency of a transformer
        skill: 1
        kind: chain
        variants:
          - {S: 75, oc: 400, sc: 1024, t: 80, pf: 0.8}
          - {S: 150, oc: 640, sc: 1000, t: 50, pf: 0.85}
          - {S: 30, oc: 270, sc: 480, t: 80, pf: 0.9}
        let:
          cu: sc / (t / 100)^2
          k: sqrt(oc / cu)
          P: k * S * pf * 1000
        prompt: |
          A @{S} kVA transformer takes @{oc} W in an open-circuit test at rated voltage. It takes @{commas(sc)} W in a short-circuit test run at only @{t}% of rated current. What is its **maximum** efficiency for loads of @{pf} power factor at rated voltage?
        number:
          answer: 100 * P / (P + 2 * oc)
          decimals: 2
          unit: '%'
          slips:
            - value: 100 * S * pf * 1000 / (S * pf * 1000 + oc + cu)
              why: That is the efficiency at full load. The peak comes where copper loss equals core loss.
            - value: 100 * P / (P + 2 * oc * t / 100)
              why: That takes the short-circuit reading as the full-load copper loss, although the test current was reduced.
        verify: eta(q) = 100 / (1 + (oc + sc * (100 * q / t)^2) / (q * S * pf * 1000)); near(answer, eta(argmax(f(q) = eta(q), 0.05, 1.2)))
        steps:
          - title: Scale the copper loss to full load
            text: |
              It follows the square of the current.
              $$\frac{@{sc}}{@{t / 100}^2} = @{cu}\ \text{W}$$
          - title: Find the load at which efficiency peaks
            text: |
              Loss per unit of output is least when the copper loss equals the fixed core loss.
              $$k = \sqrt{\frac{@{oc}}{@{cu}}} = @{k}$$
          - title: Compare output with input there
            text: |
              The output is $@{k} \times @{S} \times @{pf} = @{P / 1000}$ kW, and each of the two losses is @{oc / 1000} kW.
              $$\frac{@{P / 1000}}{@{P / 1000} + 2(@{oc / 1000})} \approx @{fix(100 * P / (P + 2 * oc), 2)}\%$$
        takeaway: A transformer is most efficient at the load where its copper loss equals its core loss.
      - id: autotransformer-capacity
        title: Load on a reconnected transformer
        skill: 2
        variants:
          - {S: 15, C: 480, E: 120, pf: 0.8}
          - {S: 50, C: 2400, E: 240, pf: 0.85}
          - {S: 25, C: 480, E: 240, pf: 0.8}
        let:
          I: S * 1000 / E
          A: I * (C + E) / 1000
        prompt: |
          A @{S} kVA, @{commas(C)}–@{E} V single-phase transformer, insulated for the purpose, is reconnected as an autotransformer to supply a @{commas(C)} V load from a @{commas(C + E)} V source. The load's power factor is @{pf}. Without overloading either winding, the largest load is most nearly:
        choice:
          show: '@{sig(it, 3)} kW'
          right: {value: A * pf}
          wrong:
            - value: S * pf
              why: That is the two-winding limit. In an autotransformer, much of the power is conducted straight through.
            - value: I * C / 1000 * pf
              why: That gives the load only the series winding's current. The common winding adds its own.
            - value: A
              why: That is the rating in kVA, before the power factor is applied.
        verify: near((answer / pf / C - answer / pf / (C + E)) * C, S)
        steps:
          - title: Find each winding's rated current
            text: |
              The @{E} V winding is in series with the source, and the @{commas(C)} V winding is across the load.
              $$\frac{@{S * 1000}}{@{E}} \approx @{fix(I, 1)}\ \text{A}$$
              $$\frac{@{S * 1000}}{@{C}} \approx @{fix(S * 1000 / C, 1)}\ \text{A}$$
          - title: Add them at the load terminal
            text: |
              Their ampere-turns oppose, so both currents flow toward the tap. The load may take @{fix(A * 1000 / C, 1)} A.
          - title: Convert to real power
            text: |
              At @{commas(C)} V that is @{A} kVA, which is @{A / S} times the nameplate.
              $$@{A} \times @{pf} \approx @{sig(A * pf, 3)}\ \text{kW}$$
        takeaway: An autotransformer's rating is the winding rating times the high voltage over the series voltage.
      - id: regulation-from-test
        title: Regulation from a three-phase test report
        skill: 1
        kind: chain
        variants:
          - {S: 1500, H: 13800, V: 790, P: 16.5, pf: 0.8}
          - {S: 750, H: 4160, V: 220, P: 10.5, pf: 0.85}
          - {S: 2500, H: 12470, V: 810, P: 22.5, pf: 0.9}
        let:
          Z: V / H
          R: P / S
          X: sqrt(Z^2 - R^2)
          sn: sqrt(1 - pf^2)
          E: 1 + (pf - 1i * sn) * (R + 1i * X)
        prompt: |
          A @{commas(S)} kVA, @{commas(H)}–480 V three-phase transformer has its secondary shorted. Rated current flows with @{V} V line to line on the primary, and the total input is @{P} kW. When it delivers rated kVA at rated secondary voltage and @{pf} power factor lagging, its voltage regulation is most nearly:
        choice:
          show: '@{fix(it, 1)}%'
          right: {value: 100 * (abs(E) - 1)}
          wrong:
            - value: 100 * Z
              why: That is the percent impedance. Its drop is not in phase with the load voltage.
            - value: 100 * (abs(1 + (pf + 1i * sn) * (R + 1i * X)) - 1)
              why: That gives the current a leading angle, so that the reactance raises the voltage.
            - value: 100 * (X * pf + R * sn)
              why: That pairs the reactance with the cosine. It is the reactive current that makes an in-phase drop across it.
        verify: A = S * 1000 / (sqrt(3) * H); z = polar(V / sqrt(3) / A, acosd(P * 1000 / (sqrt(3) * V * A))); near(abs(H / sqrt(3) + z * polar(A, -acosd(pf))) * sqrt(3), H * (1 + answer / 100))
        steps:
          - title: Read the test in per unit
            text: |
              At rated current, the per-unit voltage is $Z$ and the per-unit power is $R$.
              $$Z = \frac{@{V}}{@{H}} \approx @{fix(Z, 4)}$$
              $$R = \frac{@{P}}{@{S}} = @{R}$$
              Then $X = \sqrt{Z^2 - R^2} \approx @{fix(X, 4)}$.
          - title: Add the full-load drop to the secondary voltage
            text: |
              The current is $@{pf} - j@{fix(sn, 3)}$. The drop has $R\cos\theta + X\sin\theta$ in phase, and $X\cos\theta - R\sin\theta$ at right angles.
              $$\mathbf V_1 \approx @{fix(re(E), 4)} + j@{fix(im(E), 4)}$$
          - title: Remove the load
            text: |
              The secondary then rises from 1 pu to the magnitude of $\mathbf V_1$.
              $$@{fix(abs(E), 4)} - 1 \approx @{fix(100 * (abs(E) - 1), 1)}\%$$
        takeaway: A short-circuit test at rated current gives per-unit impedance and resistance directly.
      - id: parallel-transformer-limit
        title: Capacity of two unlike transformers
        skill: 2
        kind: chain
        variants:
          - {A: 1000, Za: 4.5, B: 2000, Zb: 6}
          - {A: 2500, Za: 5.5, B: 1500, Zb: 7.5}
          - {A: 750, Za: 4, B: 1500, Zb: 5}
        let:
          k: Za / Zb
        prompt: |
          A @{commas(A)} kVA transformer with @{Za}% impedance is paralleled with a @{commas(B)} kVA transformer with @{Zb}% impedance. Their voltage ratios, phase shifts and X/R ratios match. The largest total load that overloads neither is most nearly:
        choice:
          show: '@{commas(sig(it, 3))} kVA'
          right: {value: A + B * k}
          wrong:
            - value: A + B
              why: That needs equal percent impedances, so that both reach their ratings together.
            - value: B + A / k
              why: That fills the @{Zb}% unit, by which time the other is overloaded.
            - value: A * (1 + k)
              why: That divides the load by the nameplate percentages, although they are on different kVA bases.
        verify: c = circuit([["I",0,1,answer], ["R",1,0,Za/A], ["R",1,0,Zb/B]]); near(max(c.i[2] / A, c.i[3] / B), 1)
        steps:
          - title: Find which unit fills sooner
            text: |
              Both have the same voltage drop. The @{commas(A)} kVA unit is fully loaded when that drop reaches @{Za}%, while the other would need @{Zb}%.
          - title: Find the other unit's load at that drop
            text: |
              Its loading is in proportion to the drop.
              $$@{B} \times \frac{@{Za}}{@{Zb}} = @{B * k}\ \text{kVA}$$
          - title: Add the two loads
            text: |
              Equal X/R ratios keep their currents in phase.
              $$@{A} + @{B * k} = @{commas(A + B * k)}\ \text{kVA}$$
        takeaway: In a parallel pair, the transformer with the lower percent impedance limits the total.
      - id: circulating-current
        title: Paralleling on different taps
        skill: 2
        kind: chain
        variants:
          - {A: 20, Za: 8, B: 12, Zb: 7.2, V: 13.8, n: 4}
          - {A: 30, Za: 9, B: 20, Zb: 8, V: 12.47, n: 3}
          - {A: 10, Za: 7, B: 5, Zb: 6, V: 4.16, n: 5}
        let:
          dv: n * 0.00625
          a: Za / 100
          b: Zb / 100 * A / B
          Ib: A * 1000 / (sqrt(3) * V)
        prompt: |
          Two three-phase transformers share a primary bus and a @{V} kV secondary bus. One is rated @{A} MVA with @{Za}% reactance, and the other @{B} MVA with @{Zb}%. Their secondary tap changers, with steps of 0.625%, are @{n} steps apart. With no load, the current circulating on the secondary side is most nearly:
        choice:
          show: '@{commas(it)} A'
          right: {value: dv / (a + b) * Ib}
          wrong:
            - value: dv / parallel(a, b) * Ib
              why: That puts the reactances in parallel, as the load sees them. The circulating current passes through them in series.
            - value: dv / (a + Zb / 100) * Ib
              why: That adds the nameplate percentages without bringing them to one base.
            - value: dv / a * Ib
              why: That limits the current by the larger transformer alone. It returns through the other one.
        verify: u = V * 1000 / sqrt(3); near(answer, circuit([["V",1,0,u*(1+n/160)], ["R",1,2,Za/100*V^2/A], ["R",2,3,Zb/100*V^2/B], ["V",3,0,u]]).i[2])
        steps:
          - title: Put both reactances on one base
            text: |
              On @{A} MVA, the larger unit stays at @{a} pu.
              $$@{Zb / 100} \times \frac{@{A}}{@{B}} = @{b}\ \text{pu}$$
          - title: Drive the loop with the tap difference
            text: |
              The @{n} steps make @{dv} pu. The current goes out through one transformer and back through the other.
              $$\frac{@{dv}}{@{a} + @{b}} \approx @{fix(dv / (a + b), 4)}\ \text{pu}$$
          - title: Convert to secondary amperes
            text: |
              Use the base current for @{A} MVA at @{V} kV.
              $$@{fix(dv / (a + b), 4)} \times \frac{@{A * 1000}}{\sqrt3 \times @{V}} \approx @{commas(dv / (a + b) * Ib)}\ \text{A}$$
        takeaway: A tap mismatch drives a circulating current through both transformers in series.
      - id: autotransformer-fault
        title: Fault current through a boost connection
        skill: 2
        kind: chain
        variants:
          - {S: 100, C: 2400, E: 600, Z: 5}
          - {S: 25, C: 480, E: 240, Z: 4.5}
          - {S: 500, C: 7200, E: 2400, Z: 6}
        let:
          I: S * 1000 / E
          R: Z / 100 * E / I
          F: (C + E) / R / 1000
        prompt: |
          A @{S} kVA, @{commas(C)}–@{commas(E)} V single-phase transformer has an impedance of @{Z}%. It is reconnected as an autotransformer to step a stiff @{commas(C)} V supply up to @{commas(C + E)} V. The current in a bolted fault across the output is most nearly:
        choice:
          show: '@{sig(it, 3)} kA'
          right: {value: F}
          wrong:
            - value: I / Z / 10
              why: That keeps @{Z}% on the autotransformer's rating. The same ohms are a smaller percentage at the higher voltage.
            - value: F * C / (C + E)
              why: That drives the fault with the supply voltage. The output's open-circuit voltage is @{commas(C + E)} V.
            - value: F * (C + E) / C
              why: That is the current drawn from the supply, which also feeds the common winding.
        verify: z = Z / 100 * C^2 / (S * 1000); vc = C - z * answer * 1000 * E / C; near(vc * E / C, -C)
        steps:
          - title: Put the leakage impedance in the series winding
            text: |
              That winding carries the output current, so refer the whole impedance to its @{commas(E)} V rating.
              $$Z = @{Z / 100} \times \frac{@{E}^2}{@{commas(S * 1000)}} \approx @{sig(R, 4)}\ \Omega$$
          - title: View the circuit from the output
            text: |
              The stiff supply holds the common winding's voltage. The output is then a @{commas(C + E)} V source behind that same impedance.
          - title: Short the output
            text: |
              $$I = \frac{@{C + E}}{@{sig(R, 4)}} \approx @{commas(sig(F * 1000, 3))}\ \text{A}$$
              That is @{(C + E) / E} times what this winding would carry in a two-winding fault.
        takeaway: An autotransformer's gain in rating is matched by an equal fall in its per-unit impedance.
  - id: capacitors-and-batteries
    title: Capacitors, Reactors and Batteries
    cards:
      - title: The nameplate hides a reactance
        text: |
          A capacitor or reactor gives its rated kvar only at its rated voltage and frequency. What stays fixed is its $C$ or $L$. Since $Q = V^2/X$,
          $$Q_C \propto V^2f \qquad Q_L \propto \frac{V^2}{f}$$
          A 100 kvar, 600 V capacitor gives just 64 kvar on 480 V.

          A series reactor tuned to harmonic $h$ has $X_L = X_C/h^2$ at the fundamental. It cancels part of $X_C$, so the branch draws **more** current, and the capacitor's voltage rises above the bus voltage.
      - title: Work backward from the load
        text: |
          Start with what the load must receive, then divide by each efficiency between it and the cells, by the usable share of the charge, and by the capacity left at the end of life. To deliver 90 kWh at 90% efficiency from 80% of the charge takes
          $$\frac{90}{0.9 \times 0.8} = 125\ \text{kWh}$$
          The highest voltage that the DC bus allows, divided by the charging voltage of a cell, fixes the number of cells. An inverter draws constant power, so its current is greatest at the **end** of a discharge.
      - title: Fast discharges cost extra capacity
        text: |
          A factor $K_t$ gives the rated ampere-hours needed for each ampere drawn for time $t$. Treat a stepped duty as changes of load, each lasting from its start to the end of the section being checked.

          Take 100 A for 1 minute and then 30 A for 59 minutes, with $K_{60} = 2.0$ and $K_{59} = 1.98$.
          $$100(2.0) - 70(1.98) = 61.4\ \text{Ah}$$
          With $K_1 = 0.8$, the opening minute alone needs 80 Ah. Check the sections that end on each peak, take the largest, and then apply the margins.
    problems:
      - id: reactor-off-rating
        title: A shunt reactor moved to another system
        skill: 3
        variants:
          - {Q: 30, V1: 132, V2: 121}
          - {Q: 10, V1: 36, V2: 33}
          - {Q: 60, V1: 245, V2: 230}
        let:
          X: V1^2 / Q
        prompt: |
          A three-phase air-core shunt reactor is rated @{Q} Mvar at @{V1} kV and 50 Hz. How much reactive power does it absorb on a 60 Hz bus at @{V2} kV?
        number:
          answer: V2^2 / (1.2 * X)
          significant: 3
          unit: Mvar
          slips:
            - value: 1.2 * V2^2 / X
              why: That raises the Mvar with frequency, as for a capacitor. A reactor's ohms rise, so it takes less.
            - value: Q * V2 / V1 / 1.2
              why: That scales with the voltage once. The current falls with it too, so the ratio is squared.
        verify: near(V2^2 / answer / (120 * pi), V1^2 / Q / (100 * pi))
        steps:
          - title: Get the reactance from the nameplate
            text: |
              Line kilovolts squared over three-phase Mvar gives ohms per phase of a wye.
              $$X_{50} = \frac{@{V1}^2}{@{Q}} \approx @{fix(X, 1)}\ \Omega$$
          - title: Change the frequency
            text: |
              The inductance is fixed, so the reactance is proportional to frequency.
              $$X_{60} = @{fix(X, 1)} \times \frac{60}{50} \approx @{fix(1.2 * X, 1)}\ \Omega$$
          - title: Apply the actual voltage
            text: |
              Both the lower voltage and the higher reactance reduce the result.
              $$Q = \frac{@{V2}^2}{@{fix(1.2 * X, 1)}} \approx @{sig(V2^2 / (1.2 * X), 3)}\ \text{Mvar}$$
        takeaway: A reactor's vars follow voltage squared and fall as the frequency rises.
      - id: series-group-bank
        title: Output of a substation capacitor bank
        skill: 3
        kind: chain
        variants:
          - {V: 69, s: 3, p: 6, q: 300, U: 14.4}
          - {V: 115, s: 5, p: 8, q: 200, U: 14.4}
          - {V: 34.5, s: 3, p: 5, q: 200, U: 7.62}
        let:
          u: V / sqrt(3) / s
          N: 3 * s * p
          Q: N * q * (u / U)^2 / 1000
        prompt: |
          Each phase of a wye capacitor bank has @{s} series groups, with @{p} units in parallel in each group. Every unit is rated @{q} kvar at @{U} kV. On a @{V} kV bus at rated frequency, the bank's three-phase output is most nearly:
        choice:
          show: '@{sig(it, 3)} Mvar'
          right: {value: Q}
          wrong:
            - value: N * q / 1000
              why: That adds the nameplates, but the units run below their rated voltage.
            - value: Q * U / u
              why: That scales the output with voltage. It goes with voltage squared.
            - value: Q / 3
              why: That is the output of one phase.
        verify: near(answer, V^2 / (s * (U^2 * 1000 / q) / p))
        steps:
          - title: Find the voltage on one unit
            text: |
              The line-to-neutral voltage divides equally among the series groups.
              $$\frac{@{V}}{\sqrt3 \times @{s}} \approx @{sig(u, 4)}\ \text{kV}$$
          - title: Find one unit's output at that voltage
            text: |
              Its reactance is fixed, so its kvar follows voltage squared.
              $$@{q}\left(\frac{@{sig(u, 4)}}{@{U}}\right)^2 \approx @{fix(q * (u / U)^2, 1)}\ \text{kvar}$$
          - title: Count every unit
            text: |
              Vars add whether the units are in series or in parallel, and there are $3 \times @{s} \times @{p} = @{N}$.
              $$@{N} \times @{fix(q * (u / U)^2, 1)}\ \text{kvar} \approx @{sig(Q, 3)}\ \text{Mvar}$$
        takeaway: Find the voltage on one capacitor unit, derate it by the square, and then add all the units.
      - id: storage-nameplate
        title: Nameplate energy for peak shaving
        skill: 4
        kind: chain
        variants:
          - {cap: 1500, A: 1900, a: 2, B: 2300, b: 1.5, eff: 94, lo: 10, hi: 95, eol: 80}
          - {cap: 800, A: 1000, a: 3, B: 1250, b: 1, eff: 92, lo: 15, hi: 95, eol: 75}
          - {cap: 3000, A: 3600, a: 2.5, B: 4200, b: 0.5, eff: 93, lo: 10, hi: 90, eol: 70}
        let:
          E: (A - cap) * a + (B - cap) * b
          w: (hi - lo) / 100
          N: E / (eff / 100) / w / (eol / 100)
        prompt: |
          A battery must hold a plant's utility demand to @{commas(cap)} kW. The daily peak is @{commas(A)} kW for @{a} h, followed at once by @{commas(B)} kW for @{b} h. The efficiency between the cells and the AC bus is @{eff}% in each direction. The state of charge must stay between @{lo}% and @{hi}% of present capacity, which will fade to @{eol}% of nameplate. The nameplate energy needed is most nearly:
        choice:
          show: '@{commas(sig(it, 3))} kWh'
          right: {value: N}
          wrong:
            - value: N * 100 / eff
              why: That uses the round-trip efficiency. Charging losses come from the grid and need no storage.
            - value: N * eol / 100
              why: That is enough only while the battery is new.
            - value: N * w / (hi / 100)
              why: That discharges to zero, ignoring the @{lo}% floor.
        verify: c = answer * eol / 100; near(c * hi / 100 - dot([A, B] - cap, [a, b]) * 100 / eff, c * lo / 100)
        steps:
          - title: Find the energy above the cap
            text: |
              The battery supplies only the excess over @{commas(cap)} kW.
              $$@{A - cap}(@{a}) + @{B - cap}(@{b}) = @{commas(E)}\ \text{kWh}$$
          - title: Work back to the cells
            text: |
              Only the discharge losses come out of storage.
              $$\frac{@{E}}{@{eff / 100}} \approx @{commas(E * 100 / eff)}\ \text{kWh}$$
          - title: Allow for the usable window of an aged battery
            text: |
              That must fit in @{hi - lo}% of a capacity that has itself shrunk to @{eol}%.
              $$\frac{@{fix(E * 100 / eff, 0)}}{@{w} \times @{eol / 100}} \approx @{commas(sig(N, 3))}\ \text{kWh}$$
        takeaway: Size storage from the energy delivered, through discharge losses, the usable window and end-of-life fade.
      - id: ups-battery-current
        title: Greatest current from a UPS battery
        skill: 4
        kind: chain
        variants:
          - {S: 500, pf: 0.9, eff: 95, Vm: 560, eq: 2.33, fin: 1.67}
          - {S: 40, pf: 0.8, eff: 90, Vm: 140, eq: 2.33, fin: 1.75}
          - {S: 150, pf: 0.85, eff: 93, Vm: 424, eq: 2.35, fin: 1.70}
        let:
          n: floor(Vm / eq)
          P: S * pf * 100 / eff
          I: P * 1000 / (n * fin)
        prompt: |
          A UPS carries @{S} kVA at @{pf} power factor through an inverter that is @{eff}% efficient. Its one lead-acid string has as many 2 V cells as can be equalized at @{eq} V each without exceeding @{Vm} V. Discharge ends at @{fin} V per cell. Neglecting cable drop, the greatest battery current is most nearly:
        choice:
          show: '@{commas(sig(it, 3))} A'
          right: {value: I}
          wrong:
            - value: I * fin / 2
              why: That uses the nominal 2 V per cell. The inverter draws more current as the voltage falls.
            - value: I / pf
              why: That has the battery supply the load's kVA. It supplies only real power.
            - value: I * eff / 100
              why: That leaves out the inverter's losses, which the battery must also cover.
        verify: near(answer * fin * countOf(f(k) = k * eq <= Vm, 1, 400) * eff / 100, S * 1000 * pf)
        steps:
          - title: Count the cells
            text: |
              The string is at its highest voltage while being equalized.
              $$\left\lfloor \frac{@{Vm}}{@{eq}} \right\rfloor = @{n}$$
          - title: Find the DC power
            text: |
              The battery supplies the load's kilowatts and the inverter's losses.
              $$\frac{@{S} \times @{pf}}{@{eff / 100}} \approx @{sig(P, 4)}\ \text{kW}$$
          - title: Divide by the lowest voltage
            text: |
              The power is constant, so the current peaks at the end of discharge.
              $$I = \frac{@{commas(sig(P * 1000, 4))}}{@{n} \times @{fin}} \approx @{commas(sig(I, 3))}\ \text{A}$$
        takeaway: A constant-power load draws its greatest battery current at the end-of-discharge voltage.
      - id: detuned-bank-rating
        title: Capacitor nameplate for a detuned bank
        skill: 3
        kind: chain
        variants:
          - {Q: 300, V: 480, U: 600, h: 4.2}
          - {Q: 1800, V: 4160, U: 4800, h: 3.8}
          - {Q: 200, V: 600, U: 690, h: 2.7}
        let:
          X: V^2 / (Q * 1000)
          k: 1 - 1 / h^2
          N: Q * k * (U / V)^2
        prompt: |
          A three-phase capacitor bank with series reactors is tuned to @{h} times the fundamental frequency. The combination must supply a net @{commas(Q)} kvar to a @{commas(V)} V bus. The capacitors are rated @{commas(U)} V line to line. Their total nameplate rating is most nearly:
        choice:
          show: '@{commas(sig(it, 3))} kvar'
          right: {value: N}
          wrong:
            - value: N / k
              why: That ignores the reactor, which lowers the branch's net reactance and so raises its output.
            - value: Q * k
              why: That would be the nameplate of capacitors rated at the bus voltage.
            - value: Q * k * U / V
              why: That converts to the rated voltage by the simple ratio, in place of its square.
        verify: xc = U^2 / (answer * 1000); c = circuit([["V",1,0,V/sqrt(3)], ["Z",1,2,1i*xc/h^2], ["Z",2,0,-1i*xc]]); near(sqrt(3) * V * im(c.i[2]), Q * 1000)
        steps:
          - title: Find the net reactance that the bus must see
            text: |
              This is $X_C - X_L$ for one phase of an equivalent wye.
              $$\frac{@{V}^2}{@{commas(Q * 1000)}} \approx @{sig(X, 4)}\ \Omega$$
          - title: Separate the capacitor's reactance
            text: |
              The two reactances are equal at harmonic $h$, so at the fundamental $X_L = X_C/h^2$.
              $$X_C = \frac{@{sig(X, 4)}}{1 - 1/@{h}^2} \approx @{sig(X / k, 4)}\ \Omega$$
          - title: Express it as a nameplate
            text: |
              The rating is what that reactance would give at the capacitors' own rated voltage.
              $$\frac{@{U}^2}{1000 \times @{sig(X / k, 4)}} \approx @{commas(sig(N, 3))}\ \text{kvar}$$
        takeaway: Design a detuned bank in ohms, and convert to nameplate kvar only at the end.
      - id: station-battery-duty
        title: Station battery for a stepped duty
        skill: 4
        kind: chain
        variants:
          - {A: 220, B: 40, C: 160, kt: 1.11}
          - {A: 280, B: 60, C: 140, kt: 1.19}
          - {A: 180, B: 50, C: 240, kt: 1.08}
        let:
          S1: 0.8 * A
          S3: 4 * A + (B - A) * 3.98 + (C - B) * 0.8
          m: 1.25 * kt
        prompt: |
          A station battery must supply the 3-hour duty shown: @{A} A for the opening minute, @{B} A until the last minute, and @{C} A in the last minute. The cells need $K$ rated ampere-hours for each ampere drawn for a given time.

          | Minutes | $K$ |
          |---|---|
          | 1 | 0.80 |
          | 178 | 3.96 |
          | 179 | 3.98 |
          | 180 | 4.00 |

          Size it by sections, superposing the changes in load. With a temperature factor of @{kt} and an aging factor of 1.25, the rating needed is most nearly:
        figures:
          - alt: The current is @{A} A from 0 to 1 minute, @{B} A from 1 to 179 minutes, and @{C} A from 179 to 180 minutes.
            plot: |
              x 0..10 "Minutes (not to scale)" bare
              y 0..300 "Current (A)" step=100
              axes height=120
              line 0,@{A} 1.5,@{A} 1.5,@{B} 8,@{B} 8,@{C} 9.5,@{C} 9.5,0 fill
              xtick 1.5 "1"
              xtick 8 "179"
              xtick 9.5 "180"
        choice:
          show: '@{fix(it, 0)} Ah'
          right: {value: S3 * m}
          wrong:
            - value: (A + 178 * B + C) / 60 * m
              why: That counts only the ampere-hours removed. A battery gives much less than its rating at high rates.
            - value: S1 * m
              why: That checks only the opening peak. The closing peak comes when the battery is already run down.
            - value: (0.8 * A + 3.96 * B + 0.8 * C) * m
              why: That sizes a separate battery for each period, ignoring the recovery after the opening peak.
        verify: near(answer / 1.25 / kt, max(A * 0.8, dot([A, B], [3.98 - 3.96, 3.96]), dot([A, B, C], [4 - 3.98, 3.98 - 0.8, 0.8])))
        steps:
          - title: Check the section that ends on the opening peak
            text: |
              A fresh battery must hold its voltage for that one minute.
              $$@{A} \times 0.80 = @{S1}\ \text{Ah}$$
          - title: Check the section that ends on the closing peak
            text: |
              The three changes in load start 180, 179 and 1 minutes before the end.
              $$\begin{aligned} @{A} \times 4.00 &= @{4 * A} \\ @{B - A} \times 3.98 &= @{(B - A) * 3.98} \\ @{C - B} \times 0.80 &= @{(C - B) * 0.8} \end{aligned}$$
              They total @{S3} Ah. The section that ends at 179 minutes cannot govern, since a larger load follows it.
          - title: Apply the margins to the larger section
            text: |
              The battery must still do this when it is cold and old.
              $$@{S3} \times @{kt} \times 1.25 \approx @{fix(S3 * m, 0)}\ \text{Ah}$$
        takeaway: A peak late in the duty can set a battery's size, because it falls on cells that are already discharged.
  - id: solar-and-wind
    title: Solar and Wind
    cards:
      - title: Temperature sets both ends of a string
        text: |
          Module ratings are for a 25 °C cell in 1,000 W/m² of sunlight. Voltage falls as the cell warms:
          $$V = V_{25}\,[1 + \beta(T - 25)]$$
          where $\beta$ is negative. A 40 V module with $\beta = -0.3\%$ per °C reaches 43 V at 0 °C.

          The **open-circuit** voltage on the **coldest** morning limits how many modules may be in series. The **maximum-power** voltage on the **hottest** afternoon sets how few will keep the inverter tracking.
      - title: Cells run hotter than the air
        text: |
          The nominal operating cell temperature (NOCT) is measured in 20 °C air at 800 W/m². The rise above the air is proportional to the irradiance $G$:
          $$T_c = T_a + (\text{NOCT} - 20)\frac{G}{800}$$
          With an NOCT of 44 °C, full sun of 1,000 W/m² adds 30 °C.

          Array power is proportional to irradiance and has its own negative temperature coefficient. The inverter then takes its losses, and clips anything above its AC rating.
      - title: Wind power follows the cube of speed
        text: |
          A rotor of swept area $A$ captures a share $C_p$ of the power in the wind, at most 59%:
          $$P = \tfrac12\rho Av^3C_p$$
          With 1.2 kg/m³, 1,000 m², 10 m/s and $C_p = 0.4$, that is 240 kW. Wind speed grows with height roughly as $h^\alpha$.

          Output is zero below the cut-in speed, flat above the rated speed, and zero again past cut-out. For energy, add power times hours at each speed. The **capacity factor** compares that with a whole year at rated power.
    problems:
      - id: wind-scaling
        title: What changes a turbine's output
        skill: 6
        variants:
          - {k: 10}
          - {k: 20}
        let:
          g: 1 + k / 100
        prompt: |
          A wind turbine runs below its rated speed at a constant power coefficient. Wind speed grows with the 1/7 power of height. Match each change, made alone, to the gain in power.
        match:
          - left: Wind speed up @{k}%
            right: '@{fix(100 * (g^3 - 1), 0)}%'
            why: Faster wind brings more mass each second and more energy in each kilogram, so speed is cubed.
          - left: Rotor diameter up @{k}%
            right: '@{fix(100 * (g^2 - 1), 0)}%'
            why: The swept area follows the square of the diameter.
          - left: Air density up @{k}%
            right: '@{k}%'
            why: Density enters only once, through the mass flow.
          - left: Hub height up @{k}%
            right: '@{fix(100 * (g^(3 / 7) - 1), 0)}%'
            why: The speed gains the 1/7 power of the height, and cubing that gives the 3/7 power.
        steps:
          - title: Write the power as a product
            text: |
              The swept area is proportional to $D^2$, so
              $$P \propto \rho\,D^2v^3$$
          - title: Apply the direct exponents
            text: |
              Density passes straight through. For diameter and speed,
              $$@{g}^2 = @{g^2} \qquad @{g}^3 = @{g^3}$$
          - title: Pass the height through the wind speed
            text: |
              The exponents 1/7 and 3 multiply.
              $$@{g}^{3/7} \approx @{fix(g^(3 / 7), 2)}$$
        takeaway: Wind power is linear in density, quadratic in diameter and cubic in speed.
      - id: longest-string
        title: Most modules in a string
        skill: 5
        variants:
          - {Voc: 49.5, Vmp: 41.2, b: 0.29, T: -22, M: 1000}
          - {Voc: 52.4, Vmp: 44.0, b: 0.27, T: -30, M: 1500}
          - {Voc: 41.0, Vmp: 34.1, b: 0.3, T: -18, M: 1000}
        let:
          k: 1 + b / 100 * (25 - T)
        prompt: |
          At 25 °C, a module has an open-circuit voltage of @{Voc} V and a maximum-power voltage of @{Vmp} V. Its voltage coefficient is −@{b}% per °C. The site's lowest design temperature is $@{T}$ °C, and the inverter's input must never exceed @{commas(M)} V. What is the most modules that may be in series?
        choice:
          show: '@{it}'
          right: {value: floor(M / (Voc * k))}
          wrong:
            - value: floor(M / Voc)
              why: That uses the 25 °C voltage. Cold cells produce more.
            - value: floor(M / (Vmp * k))
              why: That uses the maximum-power voltage, but the string sits at open circuit until the inverter starts.
            - value: ceil(M / (Voc * k))
              why: That rounds up, which puts the cold string over the limit.
        verify: v = Voc + (T - 25) * (-b * Voc / 100); answer * v <= M and (answer + 1) * v > M
        steps:
          - title: Identify the condition with the highest voltage
            text: |
              At dawn on the coldest day, the cells are at air temperature and carry no current. They are @{25 - T} °C below their rating point.
          - title: Correct the open-circuit voltage
            text: |
              A negative coefficient and a fall in temperature give a rise.
              $$@{Voc}(1 + @{b / 100} \times @{25 - T}) \approx @{fix(Voc * k, 2)}\ \text{V}$$
          - title: Fit whole modules under the limit
            text: |
              $$\frac{@{M}}{@{fix(Voc * k, 2)}} \approx @{fix(M / (Voc * k), 2)}$$
              The limit may not be exceeded, so the string has at most @{floor(M / (Voc * k))} modules.
        takeaway: The longest string is set by open-circuit voltage at the lowest temperature.
      - id: shortest-string
        title: Fewest modules that keep an inverter tracking
        skill: 5
        kind: chain
        variants:
          - {Vmp: 41.2, b: 0.36, Ta: 40, up: 32, age: 6, M: 580}
          - {Vmp: 44.0, b: 0.34, Ta: 43, up: 28, age: 5, M: 875}
          - {Vmp: 34.1, b: 0.38, Ta: 36, up: 35, age: 7, M: 540}
        let:
          dT: Ta + up - 25
          V: Vmp * (1 - b / 100 * dT)
          g: 1 - age / 100
        prompt: |
          A module's maximum-power voltage is @{Vmp} V at 25 °C, with a coefficient of −@{b}% per °C. On the design day the air is at @{Ta} °C and the cells run @{up} °C hotter. Aging and wiring will take a further @{age}% off that hot voltage. The inverter tracks only above @{M} V. What is the fewest modules that a string may have?
        number:
          answer: ceil(M / (V * g))
          slips:
            - value: ceil(M / (Vmp * (1 - b / 100 * (Ta - 25)) * g))
              why: That uses the air temperature. The voltage depends on the cells, which are @{up} °C hotter.
            - value: floor(M / (V * g))
              why: That is one module short. The voltage is a minimum, so round up after all the losses.
        verify: v = (Vmp - (Ta + up - 25) * Vmp * b / 100) * (100 - age) / 100; answer * v >= M and (answer - 1) * v < M
        steps:
          - title: Find the hottest cell temperature
            text: |
              The cells reach $@{Ta} + @{up} = @{Ta + up}$ °C, which is @{dT} °C above their rating point.
          - title: Find the lowest working voltage of a module
            text: |
              Correct for heat, then for aging and wiring.
              $$@{Vmp}(1 - @{b / 100} \times @{dT}) \approx @{fix(V, 2)}\ \text{V}$$
              $$@{g} \times @{fix(V, 2)} \approx @{fix(V * g, 2)}\ \text{V}$$
          - title: Reach the inverter's floor
            text: |
              $$\frac{@{M}}{@{fix(V * g, 2)}} \approx @{fix(M / (V * g), 2)}$$
              This is a minimum, so round up to @{ceil(M / (V * g))}.
        takeaway: The shortest string is set by maximum-power voltage at the highest cell temperature.
      - id: hub-height-power
        title: Turbine output from a mast reading
        skill: 6
        kind: chain
        variants:
          - {v: 6.0, H: 80, a: 0.16, D: 90, rho: 1.2, Cp: 0.44, eff: 92}
          - {v: 5.2, H: 100, a: 0.2, D: 120, rho: 1.15, Cp: 0.46, eff: 93}
          - {v: 7.0, H: 60, a: 0.14, D: 70, rho: 1.1, Cp: 0.42, eff: 90}
        let:
          u: v * (H / 10)^a
          A: pi * D^2 / 4
          W: rho * A * u^3 / 2000
          P: W * Cp * eff / 100
        prompt: |
          The wind is @{v} m/s at a height of 10 m, and follows a power law with a shear exponent of @{a}. A turbine has a rotor @{D} m in diameter on a hub @{H} m high. Its power coefficient is @{Cp}, its drivetrain is @{eff}% efficient, and the air density is @{rho} kg/m³. It is below rated power. Using the hub-height wind, its electrical output is most nearly:
        choice:
          show: '@{commas(sig(it, 3))} kW'
          right: {value: P}
          wrong:
            - value: P * (v / u)^3
              why: That uses the wind at 10 m. It is faster at the hub.
            - value: P * (v / u)^2
              why: That applies the height factor once to the power. It belongs to the speed, which is cubed.
            - value: P / Cp
              why: That converts all the power in the wind. The rotor captures only @{Cp} of it.
        verify: s = ode(f(z, y) = a * y / z, 10, v, H); near(answer * 1e5 / Cp / eff, integrate(g(r) = rho * s * 2 * pi * r * s^2 / 2, 0, D / 2), 1e-4)
        steps:
          - title: Carry the wind speed up to the hub
            text: |
              The shear law scales speed by the ratio of the heights raised to the exponent.
              $$@{v}\left(\frac{@{H}}{10}\right)^{@{a}} \approx @{fix(u, 3)}\ \text{m/s}$$
          - title: Find the power passing through the rotor
            text: |
              The blades sweep $\pi(@{D / 2})^2 \approx @{fix(A, 0)}$ m².
              $$\begin{aligned} P_w &= \tfrac12(@{rho})(@{fix(A, 0)})(@{fix(u, 3)})^3 \\ &\approx @{sci(W * 1000, 4)}\ \text{W} \end{aligned}$$
          - title: Apply the two conversions
            text: |
              The rotor takes its share, and the drivetrain loses part of that.
              $$@{sig(W, 4)} \times @{Cp} \times @{eff / 100} \approx @{commas(sig(P, 3))}\ \text{kW}$$
        takeaway: Correct the wind speed to hub height before cubing it.
      - id: array-ac-output
        title: Strings needed to fill an inverter
        skill: 5
        kind: chain
        variants:
          - {S: 250, W: 420, n: 18, G: 960, Ta: 34, N: 46, c: 0.38, eff: 96}
          - {S: 500, W: 540, n: 26, G: 840, Ta: 38, N: 44, c: 0.35, eff: 95}
          - {S: 150, W: 380, n: 16, G: 720, Ta: 30, N: 47, c: 0.4, eff: 96}
        let:
          Tc: Ta + (N - 20) * G / 800
          k: 1 - c / 100 * (Tc - 25)
          Pm: W * G / 1000 * k
          Ps: Pm * n * eff / 1e5
        prompt: |
          Strings of @{n} modules feed a @{S} kW inverter. Each module is rated @{W} W at 1,000 W/m² and 25 °C, with a power coefficient of −@{c}% per °C. Its cells reach @{N} °C in 20 °C air at 800 W/m², and their rise is proportional to irradiance. Wiring and inverter together are @{eff}% efficient.

          What is the fewest strings that give full AC output at @{G} W/m² in @{Ta} °C air?
        choice:
          show: '@{it}'
          right: {value: ceil(S / Ps)}
          wrong:
            - value: ceil(S / Ps * k / (1 - c / 100 * (Ta - 25)))
              why: That derates for the air temperature, but the cells are much hotter than the air.
            - value: ceil(S / Ps * G / 1000)
              why: That allows for heat but credits the modules with a full 1,000 W/m².
            - value: ceil(S * 1000 / (W * n))
              why: That matches the DC nameplate to the inverter, with no allowance for heat, sunlight or losses.
        verify: ac(m) = m * n * (W - W * c / 100 * (Ta - 25 + G * (N - 20) / 800)) * G * eff / 1e8; ac(answer) >= S and ac(answer - 1) < S
        steps:
          - title: Find the cell temperature
            text: |
              The cells rise @{N - 20} °C above the air at 800 W/m².
              $$@{Ta} + @{N - 20} \times \frac{@{G}}{800} = @{Tc}$$
              That is @{Tc - 25} °C above the rating point.
          - title: Find one module's power
            text: |
              Heat leaves $1 - @{c / 100} \times @{Tc - 25} \approx @{fix(k, 4)}$ of it, and the weaker sun scales it again.
              $$@{W} \times @{fix(k, 4)} \times @{G / 1000} \approx @{fix(Pm, 1)}\ \text{W}$$
          - title: Count the strings
            text: |
              After losses, @{n} modules deliver @{sig(Ps, 4)} kW of AC power.
              $$\frac{@{S}}{@{sig(Ps, 4)}} \approx @{fix(S / Ps, 2)}$$
              So it takes @{ceil(S / Ps)} strings, a DC-to-AC ratio of @{fix(ceil(S / Ps) * n * W / 1000 / S, 2)}.
        takeaway: Heat and less than full sun are why an array's DC nameplate is made larger than its inverter.
      - id: wind-capacity-factor
        title: Capacity factor from a wind record
        skill: 6
        kind: chain
        variants:
          - {P: 2000, h: [1500, 3400, 2400, 1160, 300]}
          - {P: 3000, h: [1500, 3000, 2560, 1500, 200]}
          - {P: 1500, h: [2100, 3720, 1920, 760, 260]}
        let:
          H: h[2] / 8 + h[3] * 27 / 64 + h[4]
          vm: dot(h, [2, 6, 9, 14, 22]) / 8760
        prompt: |
          A @{commas(P)} kW turbine cuts in at 3 m/s, reaches rated power at 12 m/s and cuts out at 20 m/s. Between cut-in and rated speed, its output is proportional to the cube of the wind speed. A year of hub-height wind is modeled as follows.

          | Speed (m/s) | Hours |
          |---|---|
          | 2 | @{commas(h[1])} |
          | 6 | @{commas(h[2])} |
          | 9 | @{commas(h[3])} |
          | 14 | @{commas(h[4])} |
          | 22 | @{commas(h[5])} |

          With no outages, its capacity factor is most nearly:
        choice:
          show: '@{fix(it, 1)}%'
          right: {value: H / 87.6}
          wrong:
            - value: 100 * (vm / 12)^3
              why: That cubes the average wind speed. Power must be found at each speed and then averaged.
            - value: (H + h[5]) / 87.6
              why: That counts the 22 m/s hours at full power, but the turbine has cut out by then.
            - value: (H + h[4] * ((14 / 12)^3 - 1)) / 87.6
              why: That follows the cube law up to 14 m/s. Above 12 m/s the output is held at its rating.
        verify: 'pw(s) = s < 3 or s > 20 ? 0 : min(P, P * s^3 / 1728); near(answer / 100 * P * sum(h), dot(map([2, 6, 9, 14, 22], f(s) = pw(s)), h))'
        steps:
          - title: Find the output at each speed
            text: |
              It is zero at 2 m/s and at 22 m/s, and rated at 14 m/s. The other two follow the cube law, as fractions of rated power.
              $$\left(\tfrac{6}{12}\right)^3 = 0.125$$
              $$\left(\tfrac{9}{12}\right)^3 \approx 0.4219$$
          - title: Convert the year to hours at full power
            text: |
              Weight the hours in each band by that fraction.
              $$\begin{aligned} 0.125 \times @{h[2]} &= @{h[2] / 8} \\ 0.4219 \times @{h[3]} &\approx @{fix(h[3] * 27 / 64, 0)} \end{aligned}$$
              With the @{commas(h[4])} h at rated power, the total is @{commas(H)} h.
          - title: Compare with the whole year
            text: |
              $$\frac{@{fix(H, 0)}}{8760} \approx @{fix(H / 87.6, 1)}\%$$
              The yearly energy is about @{commas(sig(H * P / 1000, 3))} MWh.
        takeaway: Apply the power curve to each wind speed before averaging, respecting rated power and cut-out.
