skills:
  - Find lightning protection zones and apply surge arresters
  - Design lighting by the lumen and point methods
  - Use demand, diversity and load factors
  - Weigh an energy measure against tariffs and life-cycle cost
  - Work out the availability of series and redundant supplies
  - Choose a grounding method and size its resistor or electrodes
lessons:
  - id: lightning-and-grounding
    title: Lightning, Surges and Grounding
    cards:
      - title: The rolling sphere
        text: |
          Roll a sphere of radius $S$, the striking distance, over the site. Whatever it cannot touch is shielded. Resting on level ground, the sphere reaches height $h$ at a horizontal distance from its center of
          $$x(h) = \sqrt{h(2S - h)}$$
          A mast of height $H$, no taller than $S$, therefore shields height $h$ out to $x(H) - x(h)$.
        figures:
          - alt: A sphere of radius S rests on the ground and touches the tip of a mast. A low cabinet beside the mast lies under the sphere's curve.
            diagram: |
              ground -3,0 6,0
              arc 0,5 5 235..375 blue dashed
              point 0,5
              line 0,5 4.9,4 "S" thin above
              line 4.9,0 4.9,4 "H" thick right
              rect 3.7,0 4.5,1 fill orange
              dim 0,0 4.9,0 "x(H)" below offset=24
              height 160
      - title: An arrester must survive and protect
        text: |
          An arrester connects from line to ground. Its maximum continuous operating voltage (MCOV) must cover the highest normal line-to-ground voltage. It must also ride through the temporary overvoltage on the healthy phases during a ground fault.

          In a surge, the equipment sees the arrester's discharge voltage **plus** $L\,di/dt$ in its line and ground leads. Compare that total, $V_p$, with the basic impulse level (BIL):
          $$\text{margin} = \frac{\text{BIL}}{V_p} - 1$$
          A 150 kV BIL against 100 kV leaves a 50% margin.
      - title: Ways to ground a neutral
        text: |
          **Solid** grounding holds phase voltages steady and serves line-to-neutral loads, at the price of high fault current. **Low-resistance** grounding allows hundreds of amperes, enough to trip selectively. **High-resistance** grounding allows about 10 A or less, so a first fault need only alarm. An **ungrounded** system risks escalating overvoltage from arcing faults.

          A ground fault puts $V_{LN}$ across the neutral resistor. To damp overvoltage, its current should at least equal the total charging current, $3\omega C_0V_{LN}$. A resistor on the secondary of a grounding transformer appears in the neutral multiplied by the turns ratio squared.
      - title: Rods share the same soil
        text: |
          A ground rod's resistance depends mainly on soil resistivity $\rho$ and length. Bonded rods do not quite act as resistors in parallel, because each one raises the potential of the soil at its neighbors. A rod carrying $I$ adds about $\rho I/(2\pi s)$ at distance $s$, so the **mutual resistance** is $\rho/(2\pi s)$.

          Take two 30 Ω rods with a mutual resistance of 4 Ω. Each carries half the current, so together they have
          $$R = \frac{30 + 4}{2} = 17\ \Omega$$
    problems:
      - id: grounding-methods
        title: Identifying systems by their ground faults
        skill: 6
        prompt: |
          Four plants report what a single line-to-ground fault did to their systems. Match each report to the grounding method that best explains it.
        match:
          - left: 22 kA flowed, and a breaker tripped at once
            right: Solid
            why: Only the source and conductor impedances limited the current.
          - left: 400 A flowed, and a feeder relay tripped
            right: Low-resistance
            why: The resistor limits damage yet passes enough current for selective relaying.
          - left: 5 A flowed while arcing, with only an alarm
            right: High-resistance
            why: The current is too small to force a trip, and the resistor drains the charge that each arc leaves.
          - left: Arcing drove phases to 5 times normal voltage
            right: Ungrounded
            why: With no path to drain trapped charge, each restrike can raise the voltage further.
        steps:
          - title: Sort the reports by fault current
            text: |
              Neutral impedance sets the current. Tens of kiloamperes means none was added, and a few hundred amperes means a resistor chosen for relaying.
          - title: Separate the two arcing faults
            text: |
              High-resistance and ungrounded systems both pass only a few amperes. Each time an arc goes out, it leaves charge on the system's capacitance to ground.
          - title: Ask where that charge can go
            text: |
              A neutral resistor drains it before the next restrike. Without one, the voltage can build to several times normal.
        takeaway: Neutral impedance trades ground fault current against overvoltage on the healthy phases.
      - id: mast-shielding
        title: How far a mast shields a bus
        skill: 1
        variants:
          - {S: 150, H: 70, h: 20}
          - {S: 100, H: 60, h: 25}
          - {S: 150, H: 90, h: 15}
        let:
          a: sqrt(H * (2 * S - H))
          b: sqrt(h * (2 * S - h))
        prompt: |
          A single @{H} ft mast stands in a level switchyard. Shielding is designed by the rolling sphere method with a radius of @{S} ft. The greatest horizontal distance from the mast at which a bus @{h} ft above grade is shielded is most nearly:
        choice:
          show: '@{fix(it, 0)} ft'
          right: {value: a - b}
          wrong:
            - value: a
              why: That is the shielded radius at grade. The zone narrows with height.
            - value: sqrt((H - h) * (2 * S - H + h))
              why: That rests the sphere on a floor at bus height. It rolls on the ground, and so comes closer.
            - value: b
              why: That is measured from the sphere's center to the bus, not from the mast.
        verify: c = root(f(q) = hypot(q, S - H) - S, 1, 2 * S); answer < c and near(hypot(c - answer, S - h), S)
        steps:
          - title: Place the sphere against the ground and the mast
            text: |
              Its center is @{S} ft up, which is @{S - H} ft above the mast's tip. Its horizontal distance from the mast is
              $$\sqrt{@{S}^2 - @{S - H}^2} \approx @{fix(a, 1)}\ \text{ft}$$
          - title: Find how far the sphere reaches at bus height
            text: |
              The bus is @{S - h} ft below the center.
              $$\sqrt{@{S}^2 - @{S - h}^2} \approx @{fix(b, 1)}\ \text{ft}$$
          - title: Take the gap between sphere and mast
            text: |
              A bus inside this gap cannot be touched.
              $$@{fix(a, 1)} - @{fix(b, 1)} \approx @{fix(a - b, 0)}\ \text{ft}$$
        takeaway: The shielded radius is the difference of two horizontal distances from the sphere's center.
      - id: arrester-lead-margin
        title: Protective margin with long arrester leads
        skill: 1
        kind: chain
        variants:
          - {BIL: 95, Vd: 34, a: 3, b: 5, k: 10}
          - {BIL: 125, Vd: 62, a: 2, b: 4, k: 15}
          - {BIL: 150, Vd: 85, a: 4, b: 3, k: 8}
        let:
          VL: 0.4 * (a + b) * k
          Vp: Vd + VL
        prompt: |
          An arrester with a discharge voltage of @{Vd} kV protects a transformer with a @{BIL} kV BIL. Surge current flows through @{a} ft of line lead and @{b} ft of ground lead, both in the path that parallels the insulation. The leads have 0.4 μH/ft, and the current rises at @{k} kA/μs. Taking all the voltage peaks as coincident, the protective margin is most nearly:
        choice:
          show: '@{fix(it, 0)}%'
          right: {value: 100 * (BIL / Vp - 1)}
          wrong:
            - value: 100 * (BIL / Vd - 1)
              why: That ignores the leads, which add @{VL} kV at this rate of rise.
            - value: 100 * (BIL / (Vd + 0.4 * a * k) - 1)
              why: That counts only the line lead. The same current rises just as fast in the ground lead.
            - value: 100 * (1 - Vp / BIL)
              why: That divides the spare voltage by the BIL. Protective margin is relative to the protective level.
        verify: near((BIL / (1 + answer / 100) - Vd) * 1e3, 0.4e-6 * (a + b) * k * 1e3 / 1e-6)
        steps:
          - title: Find the inductive voltage of the leads
            text: |
              Both leads count, and microhenries times kA/μs gives kilovolts.
              $$L\frac{di}{dt} = 0.4(@{a} + @{b})(@{k}) = @{VL}\ \text{kV}$$
          - title: Find what the insulation sees
            text: |
              The arrester and its leads are in series across the winding.
              $$V_p = @{Vd} + @{VL} = @{Vp}\ \text{kV}$$
          - title: Compare the withstand level with it
            text: |
              The margin says how far the BIL exceeds the protective level.
              $$\frac{@{BIL}}{@{Vp}} - 1 \approx @{fix(100 * (BIL / Vp - 1), 0)}\%$$
        takeaway: Every foot of arrester lead adds inductive voltage, so short leads are part of the protection.
      - id: charging-current-resistor
        title: A neutral resistor matched to system capacitance
        skill: 6
        kind: chain
        variants:
          - {V: 4160, Cc: 0.9, Cs: 0.5, n: 3}
          - {V: 2400, Cc: 1.4, Cs: 0.5, n: 4}
          - {V: 4160, Cc: 0.7, Cs: 0.5, n: 2}
        let:
          C: Cc + n * Cs
          X: 1e6 / (120 * pi * C)
          E: V / sqrt(3)
        prompt: |
          A @{commas(V)} V, 60 Hz wye system is to be high-resistance grounded. Its cables and windings have @{Cc} μF per phase to ground, and each of @{n} motors has surge capacitors of @{Cs} μF per phase to ground. In a solid ground fault, the resistor's current must be at least the total capacitive current in the fault. The largest acceptable neutral resistor is most nearly:
        choice:
          show: '@{commas(sig(it, 3))} Ω'
          right: {value: X / 3}
          wrong:
            - value: X
              why: That matches one phase's normal charging current. The fault carries three times as much.
            - value: X / sqrt(3)
              why: That puts line-to-line voltage across the resistor. The neutral rises only to line-to-neutral voltage.
            - value: 1e6 / (360 * pi * Cc)
              why: That leaves out the surge capacitors, which are also connected to ground.
        verify: Z = 1 / (1i * 120 * pi * (Cc + n * Cs) * 1e-6); near(abs((polar(1, -120) - 1) / Z + (polar(1, 120) - 1) / Z), 1 / answer)
        steps:
          - title: Total one phase's capacitance to ground
            text: |
              The cables and the surge capacitors are in parallel.
              $$C_0 = @{Cc} + @{n} \times @{Cs} = @{C}\ \mu\text{F}$$
              $$X_0 = \frac{10^6}{377 \times @{C}} \approx @{sig(X, 4)}\ \Omega$$
          - title: Find the capacitive current in a fault
            text: |
              The two healthy phases rise by $\sqrt3$, and their currents add at 60°. That makes three times the normal current of one phase at $V_{LN} = @{fix(E, 0)}$ V.
              $$I_C = \frac{3 \times @{fix(E, 0)}}{@{sig(X, 4)}} \approx @{sig(3 * E / X, 3)}\ \text{A}$$
          - title: Size the resistor to pass that much
            text: |
              The fault holds the neutral at line-to-neutral voltage from ground.
              $$R = \frac{@{fix(E, 0)}}{@{sig(3 * E / X, 3)}} \approx @{sig(X / 3, 3)}\ \Omega$$
        takeaway: A high-resistance ground should be no more than one third of the per-phase capacitive reactance.
      - id: arrester-mcov
        title: Minimum voltage rating of an arrester
        skill: 1
        kind: chain
        variants:
          - {V: 13.8, cog: 100, k: 1.3, t: 10}
          - {V: 34.5, cog: 95, k: 1.4, t: 1}
          - {V: 24.9, cog: 90, k: 1.35, t: 3}
        let:
          Vm: 1.05 * V
          T: Vm * cog / 100
        prompt: |
          A @{V} kV impedance-grounded system may run 5% above nominal. A ground fault can hold the healthy phases at @{cog}% of the highest line-to-line voltage, measured to ground, for up to @{t} s. The line-to-ground arresters can withstand @{k} times their MCOV for that long. The smallest acceptable MCOV is most nearly:
        choice:
          show: '@{fix(it, 1)} kV'
          right: {value: T / k}
          wrong:
            - value: Vm / sqrt(3)
              why: That covers normal operation only. Such an arrester would be overstressed during a ground fault.
            - value: T
              why: That treats the fault overvoltage as continuous, with no credit for the arrester's short-time capability.
            - value: T / k / sqrt(3)
              why: That divides the fault overvoltage by $\sqrt3$, although it is already a voltage to ground.
        verify: near(answer, root(f(m) = min(m * sqrt(3) / (1.05 * V), m * k * 100 / (cog * 1.05 * V)) - 1, 1, 100))
        steps:
          - title: Find the continuous duty
            text: |
              The highest line-to-line voltage is $1.05 \times @{V} = @{Vm}$ kV. To ground, that is
              $$\frac{@{Vm}}{\sqrt3} \approx @{fix(Vm / sqrt(3), 2)}\ \text{kV}$$
          - title: Find the duty during a ground fault
            text: |
              The neutral shifts and lifts the healthy phases.
              $$@{cog / 100} \times @{Vm} \approx @{fix(T, 2)}\ \text{kV}$$
          - title: Convert that to an MCOV and compare
            text: |
              For @{t} s the arrester can stand @{k} times its MCOV.
              $$\frac{@{fix(T, 2)}}{@{k}} \approx @{fix(T / k, 1)}\ \text{kV}$$
              This exceeds the continuous duty, so it governs.
        takeaway: Check an arrester against both continuous voltage and temporary overvoltage, and let the larger need govern.
      - id: generator-grounding-resistor
        title: A resistor behind a grounding transformer
        skill: 6
        kind: chain
        variants:
          - {V: 13.8, Vp: 14400, Vs: 240, I: 8}
          - {V: 20, Vp: 14400, Vs: 240, I: 6}
          - {V: 13.2, Vp: 12000, Vs: 120, I: 5}
        let:
          E: V * 1000 / sqrt(3)
          a: Vp / Vs
          R: E / I / a^2
        prompt: |
          The neutral of a @{V} kV generator is grounded through the primary of a @{commas(Vp)}–@{Vs} V single-phase transformer, with a resistor across the secondary. The neutral current is to be @{I} A for a solid ground fault at a generator terminal. Neglecting machine and transformer impedances, the resistor is most nearly:
        choice:
          show: '@{sig(it, 3)} Ω'
          right: {value: R}
          wrong:
            - value: Vs / (I * a)
              why: That puts the rated @{Vs} V on the resistor. The primary sees only the generator's line-to-neutral voltage.
            - value: R * a
              why: That refers the resistance by the turns ratio, in place of its square.
            - value: R / 3
              why: The factor of 3 belongs to the zero-sequence network. The stated @{I} A is already the whole neutral current.
        verify: near((V * 1000 / sqrt(3) * Vs / Vp)^2 / answer, V * 1000 / sqrt(3) * I)
        steps:
          - title: Find the neutral's voltage during the fault
            text: |
              Grounding one terminal puts that phase's voltage across the transformer's primary.
              $$\frac{@{V * 1000}}{\sqrt3} \approx @{fix(E, 0)}\ \text{V}$$
          - title: Carry voltage and current to the secondary
            text: |
              The nameplate gives the ratio, @{a} to 1, and not the operating voltage.
              $$V_s = \frac{@{fix(E, 0)}}{@{a}} \approx @{fix(E / a, 1)}\ \text{V}$$
              $$I_s = @{I} \times @{a} = @{I * a}\ \text{A}$$
          - title: Find the resistor that draws that current
            text: |
              $$R = \frac{@{fix(E / a, 1)}}{@{I * a}} \approx @{sig(R, 3)}\ \Omega$$
              It must dissipate about @{fix(E * I / 1000, 0)} kW until the fault is cleared.
        takeaway: A grounding transformer lets a rugged resistor of a fraction of an ohm act as a high resistance in the neutral.
      - id: rod-triangle
        title: Resistance of three bonded rods
        skill: 6
        kind: chain
        variants:
          - {rho: 150, L: 3.0, d: 16, s: 4}
          - {rho: 250, L: 2.4, d: 16, s: 3}
          - {rho: 100, L: 3.0, d: 19, s: 3}
        let:
          a: d / 2000
          R: rho / (2 * pi * L) * (log(4 * L / a) - 1)
          M: rho / (2 * pi * s)
        prompt: |
          Three rods, each @{L} m long and @{d} mm in diameter, stand at the corners of an equilateral triangle with @{s} m sides in @{rho} Ω·m soil. Insulated wire bonds them. One rod of length $L$ and radius $a$ has
          $$R_1 = \frac{\rho}{2\pi L}\left(\ln\frac{4L}{a} - 1\right)$$
          and the mutual resistance of two rods a distance $s$ apart is $\rho/(2\pi s)$. The group's resistance to remote earth is most nearly:
        choice:
          show: '@{fix(it, 1)} Ω'
          right: {value: (R + 2 * M) / 3}
          wrong:
            - value: R / 3
              why: That treats the rods as independent. Each lies in soil that the other two have already raised in potential.
            - value: (R + M) / 3
              why: That gives each rod one neighbor. In a triangle it has two.
            - value: R / 3 + 2 * M
              why: That puts the full current in each neighbor. Each carries only a third.
        verify: z = rho / (2 * pi * L) * (log(8000 * L / d) - 1); m = rho / (2 * pi * s); near(1 / answer, sum(inv([[z, m, m], [m, z, m], [m, m, z]])))
        steps:
          - title: Find the resistance of a rod alone
            text: |
              The radius is @{a} m, so $\ln(4L/a) \approx @{fix(log(4 * L / a), 3)}$.
              $$R_1 = \frac{@{rho}(@{fix(log(4 * L / a), 3)} - 1)}{2\pi(@{L})} \approx @{fix(R, 2)}\ \Omega$$
          - title: Find the coupling to one neighbor
            text: |
              Every pair of rods is @{s} m apart.
              $$R_m = \frac{@{rho}}{2\pi(@{s})} \approx @{fix(M, 2)}\ \Omega$$
          - title: Add up the potential of any one rod
            text: |
              By symmetry each carries $I/3$, so its potential is $(R_1 + 2R_m)I/3$. Divide by the total current $I$.
              $$\frac{@{fix(R, 2)} + 2(@{fix(M, 2)})}{3} \approx @{fix((R + 2 * M) / 3, 1)}\ \Omega$$
        takeaway: Nearby rods raise each other's potential, so a group has more resistance than simple paralleling predicts.
  - id: lighting-and-demand
    title: Lighting and Demand
    cards:
      - title: The lumen method gives an average
        text: |
          One footcandle (fc) is one lumen per square foot. With $N$ luminaires of $\Phi$ lumens each over area $A$,
          $$E = \frac{N\,\Phi \times \text{CU} \times \text{LLF}}{A}$$
          The light loss factor (LLF) is the product of the depreciation factors. The coefficient of utilization (CU) is tabulated against the room cavity ratio,
          $$\text{RCR} = \frac{5h(L + W)}{LW}$$
          where $h$ runs from the **work plane to the luminaires**. A 20 ft square room with $h = 6$ ft has an RCR of 3.
      - title: The point method gives one spot
        text: |
          A small source of intensity $I$ candelas toward a point $d$ feet away produces
          $$E = \frac{I\cos\beta}{d^2}$$
          footcandles, where $\beta$ is the angle between the ray and the **normal** to the lit surface. So $\cos\beta$ is the source's perpendicular distance from that surface divided by $d$. Contributions from several sources add.

          A lamp 8 ft up sends 2,000 cd toward a spot on the floor 6 ft to the side. Then $d = 10$ ft, and
          $$E = \frac{2000 \times 0.8}{10^2} = 16\ \text{fc}$$
      - title: Three ratios that describe a load
        text: |
          - **Demand factor** is maximum demand over connected load. It is at most 1.
          - **Diversity factor** is the sum of the individual peaks over the peak of the combined load. It is at least 1, and its reciprocal is the coincidence factor.
          - **Load factor** is average demand over maximum demand for a period.

          Two shops peak at 60 kW and 90 kW, but together never exceed 120 kW. Their diversity factor is $150/120 = 1.25$. If they use 1,440 kWh in a day, the average is 60 kW and the load factor is 0.5.
    problems:
      - id: monthly-load-factor
        title: Load factor of a warehouse
        skill: 3
        variants:
          - {C: 850, df: 0.6, E: 165000}
          - {C: 1200, df: 0.55, E: 295000}
          - {C: 400, df: 0.75, E: 82000}
        let:
          D: C * df
          A: E / 720
        prompt: |
          A warehouse with @{commas(C)} kW of connected load has a demand factor of @{df}. It uses @{commas(E)} kWh in a 30-day month. What is its load factor for the month?
        number:
          answer: 100 * A / D
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * A / C
              why: That compares the average with the connected load. Load factor compares it with the maximum demand.
            - value: 100 * A / C * df
              why: That divides the connected load by the demand factor, which gives a peak above everything installed.
        verify: near(sumOf(f(day) = 24 * C * df * answer / 100, 1, 30), E)
        steps:
          - title: Find the peak from the connected load
            text: |
              The demand factor is the largest share of the load that runs at once.
              $$@{df} \times @{C} = @{D}\ \text{kW}$$
          - title: Spread the energy over the month
            text: |
              Thirty days hold 720 hours, working or not.
              $$\frac{@{commas(E)}}{720} \approx @{fix(A, 1)}\ \text{kW}$$
          - title: Compare average with peak
            text: |
              A perfectly flat load would score 100%.
              $$\frac{@{fix(A, 1)}}{@{D}} \approx @{fix(100 * A / D, 1)}\%$$
        takeaway: Demand factor leads from connected load to the peak, and load factor from the peak to the average.
      - id: diversity-from-profiles
        title: Diversity among three feeders
        skill: 3
        variants:
          - {A: [200, 350, 400, 800], B: [150, 600, 750, 450], C: [300, 900, 650, 250]}
          - {A: [250, 300, 500, 900], B: [100, 550, 700, 400], C: [800, 400, 350, 500]}
          - {A: [150, 300, 450, 600], B: [200, 800, 700, 300], C: [400, 650, 900, 350]}
        let:
          T: A + B + C
          S: max(A) + max(B) + max(C)
        prompt: |
          Three feeders leave one substation. The table gives their loads in kW through the peak day, each steady within a period.

          | Hours | A | B | C |
          |---|---|---|---|
          | 0–6 | @{A[1]} | @{B[1]} | @{C[1]} |
          | 6–12 | @{A[2]} | @{B[2]} | @{C[2]} |
          | 12–18 | @{A[3]} | @{B[3]} | @{C[3]} |
          | 18–24 | @{A[4]} | @{B[4]} | @{C[4]} |

          The diversity factor among the feeders is most nearly:
        choice:
          show: '@{fix(it, 2)}'
          right: {value: S / max(T)}
          wrong:
            - value: max(T) / S
              why: That is the coincidence factor. Diversity factor is its reciprocal and cannot be below 1.
            - value: S / mean(T)
              why: That divides by the substation's average load, in place of its peak.
            - value: max(T) / max(max(A), max(B), max(C))
              why: That compares the substation's peak with the largest single feeder, leaving out the other two peaks.
        verify: near(min(map(1:4, f(j) = (max(A) + max(B) + max(C)) / (A[j] + B[j] + C[j]))), answer)
        steps:
          - title: Take each feeder's own peak
            text: |
              Go down each column, whatever the time of day.
              $$@{max(A)} + @{max(B)} + @{max(C)} = @{S}\ \text{kW}$$
          - title: Find the peak that the substation sees
            text: |
              Only simultaneous loads add, so total each row. The totals are @{T} kW, and the largest is @{max(T)} kW.
          - title: Compare the two
            text: |
              The feeders peak at different times, so the ratio exceeds 1.
              $$\frac{@{S}}{@{max(T)}} \approx @{fix(S / max(T), 2)}$$
        takeaway: Diversity factor compares the sum of the peaks with the peak of the sum.
      - id: sign-illuminance
        title: Light on a vertical sign
        skill: 2
        variants:
          - {I: 24000, H: 24, h: 6, D: 12, s: 14, F: 0.8}
          - {I: 40000, H: 30, h: 10, D: 15, s: 16, F: 0.75}
          - {I: 18000, H: 20, h: 8, D: 18, s: 15, F: 0.7}
        let:
          z: H - h
          d: sqrt(z^2 + D^2 + s^2)
        prompt: |
          A floodlight is @{H} ft above grade and @{D} ft out from a vertical wall. The center of a flat sign on the wall is @{h} ft above grade and @{s} ft along the wall from the point directly opposite the light. The initial intensity toward it is @{commas(I)} cd, and the light loss factor is @{F}. The maintained illuminance at the center of the sign's face is most nearly:
        choice:
          show: '@{fix(it, 1)} fc'
          right: {value: I * F * D / d^3}
          wrong:
            - value: I * F * z / d^3
              why: That uses the vertical drop for the cosine, which gives the illuminance on a horizontal surface.
            - value: I * F / d^2
              why: That is for a surface square to the beam. The light meets the sign obliquely.
            - value: I * F * D / hypot(z, D)^3
              why: That ignores the @{s} ft offset along the wall, which lengthens the ray and tilts it further.
        verify: near(answer, I * F * slope(f(y) = -1 / norm([s, y, H - h]), D), 1e-4)
        steps:
          - title: Find the length of the ray
            text: |
              The light drops @{z} ft, crosses @{D} ft and moves @{s} ft sideways.
              $$d = \sqrt{@{z}^2 + @{D}^2 + @{s}^2} \approx @{fix(d, 2)}\ \text{ft}$$
          - title: Find how squarely it meets the wall
            text: |
              The wall's normal points straight out, along the @{D} ft leg.
              $$\cos\beta = \frac{@{D}}{@{fix(d, 2)}} \approx @{fix(D / d, 4)}$$
          - title: Apply the inverse square law and the losses
            text: |
              The maintained intensity is $@{F} \times @{commas(I)} = @{commas(F * I)}$ cd.
              $$E = \frac{@{F * I} \times @{fix(D / d, 4)}}{@{fix(d, 2)}^2} \approx @{fix(I * F * D / d^3, 1)}\ \text{fc}$$
        takeaway: The cosine in the point method is measured from the normal of the surface being lit.
      - id: between-two-poles
        title: Illuminance at the foot of a pole
        skill: 2
        kind: chain
        variants:
          - {h: 20, ang: 45, I: [3200, 5200, 7600, 6000], F: 0.8}
          - {h: 25, ang: 60, I: [3000, 5500, 8000, 9600], F: 0.75}
          - {h: 30, ang: 45, I: [4500, 6800, 9000, 7000], F: 0.7}
        let:
          s: round(h * tand(ang), 1)
          J: I[ang / 15]
          A: I[1] / h^2
          B: J * cosd(ang)^3 / h^2
        prompt: |
          Two identical luminaires are @{h} ft above a level yard and @{s} ft apart. Each has this initial intensity at angles from straight down, in every horizontal direction.

          | Angle | Intensity (cd) |
          |---|---|
          | 0° | @{commas(I[1])} |
          | 30° | @{commas(I[2])} |
          | 45° | @{commas(I[3])} |
          | 60° | @{commas(I[4])} |

          The light loss factor is @{F}. The maintained horizontal illuminance on the ground directly below one luminaire is most nearly:
        choice:
          show: '@{fix(it, 1)} fc'
          right: {value: F * (A + B)}
          wrong:
            - value: F * A
              why: That counts only the luminaire overhead. Its neighbor lights the same spot.
            - value: F * (A + B / cosd(ang))
              why: That uses the neighbor's slant distance but omits the cosine for its oblique arrival.
            - value: F * (A + B / cosd(ang)^2)
              why: That divides the neighbor's intensity by the mounting height squared, in place of the slant distance squared.
        verify: r = [h * tand(ang), h]; near(answer / F - I[1] / h^2, I[ang / 15] * dot(r, [0, 1]) / norm(r)^3)
        steps:
          - title: Start with the luminaire overhead
            text: |
              Its ray is vertical, so use the 0° intensity with no cosine loss.
              $$E_1 = \frac{@{I[1]}}{@{h}^2} = @{fix(A, 2)}\ \text{fc}$$
          - title: Find the angle and distance from the neighbor
            text: |
              The ray goes @{s} ft across while dropping @{h} ft, which is @{ang}° from the vertical.
              $$d^2 = @{h}^2 + @{s}^2 \approx @{fix(h^2 + s^2, 0)}\ \text{ft}^2$$
          - title: Find the neighbor's contribution
            text: |
              The same angle selects the intensity and sets the tilt against the ground.
              $$E_2 = \frac{@{J}\cos(@{ang}^\circ)}{@{fix(h^2 + s^2, 0)}} \approx @{fix(B, 2)}\ \text{fc}$$
          - title: Add them and allow for depreciation
            text: |
              Both luminaires age and gather dirt alike.
              $$@{F}(@{fix(A, 2)} + @{fix(B, 2)}) \approx @{fix(F * (A + B), 1)}\ \text{fc}$$
        takeaway: Give each source its own angle, intensity and slant distance, then add the illuminances.
      - id: spare-transformer-capacity
        title: Room for another tenant
        skill: 3
        kind: chain
        variants:
          - {S: 1000, pf: 0.9, A: 600, da: 0.7, B: 500, db: 0.6, dc: 0.75, F: 1.2}
          - {S: 750, pf: 0.88, A: 450, da: 0.8, B: 400, db: 0.55, dc: 0.7, F: 1.25}
          - {S: 1500, pf: 0.85, A: 900, da: 0.65, B: 800, db: 0.75, dc: 0.6, F: 1.16}
        let:
          P: S * pf
          U: A * da + B * db
        prompt: |
          A @{commas(S)} kVA transformer serves two tenants, and a third is to be added.

          | Tenant | Connected kW | Demand factor |
          |---|---|---|
          | 1 | @{A} | @{da} |
          | 2 | @{B} | @{db} |
          | 3 | ? | @{dc} |

          The diversity factor among the three will be @{F}, and the power factor at the combined peak @{pf}. Without overloading the transformer, the most that tenant 3 can connect is most nearly:
        choice:
          show: '@{fix(it, 0)} kW'
          right: {value: (P * F - U) / dc}
          wrong:
            - value: (P - U) / dc
              why: That has all three tenants peak together, with no credit for diversity.
            - value: P * F - U
              why: That is tenant 3's allowable maximum demand. Its connected load can be larger.
            - value: (S * F - U) / dc
              why: That treats the kVA rating as kilowatts, although the power factor is @{pf}.
        verify: near(dot([A, B, answer], [da, db, dc]) / F / pf, S)
        steps:
          - title: Express the transformer's limit in kilowatts
            text: |
              This is the most that the combined peak may be.
              $$@{S} \times @{pf} = @{P}\ \text{kW}$$
          - title: Find what the separate peaks may total
            text: |
              They do not coincide, so their sum may exceed the combined peak.
              $$@{F} \times @{P} = @{P * F}\ \text{kW}$$
          - title: Take out the present tenants
            text: |
              Their peaks are $@{da} \times @{A} = @{A * da}$ kW and $@{db} \times @{B} = @{B * db}$ kW.
              $$@{P * F} - @{A * da} - @{B * db} = @{P * F - U}\ \text{kW}$$
          - title: Convert the remaining demand to connected load
            text: |
              Only @{dc} of tenant 3's load runs at once.
              $$\frac{@{P * F - U}}{@{dc}} = @{fix((P * F - U) / dc, 0)}\ \text{kW}$$
        takeaway: Apply demand factors to each load, and the diversity factor to the sum of their peaks.
      - id: luminaire-count
        title: Luminaires for an assembly room
        skill: 2
        kind: chain
        variants:
          - {L: 90, W: 60, H: 16, sus: 2.2, E: 50, lm: 6000, a: 0.9, b: 0.85}
          - {L: 80, W: 40, H: 18, sus: 2.2, E: 75, lm: 7000, a: 0.85, b: 0.9}
          - {L: 100, W: 50, H: 23, sus: 3, E: 60, lm: 7500, a: 0.88, b: 0.8}
        let:
          h: H - sus - 3
          R: 5 * h * (L + W) / (L * W)
          cu: 0.9 - 0.09 * R
          k: E * L * W / lm
          N: k / (cu * a * b)
        prompt: |
          A room is @{L} ft by @{W} ft, with its ceiling at @{H} ft. Luminaires hang @{sus} ft below the ceiling, and the work plane is 3 ft above the floor. Each gives @{commas(lm)} lm initially. Lumen depreciation is @{a} and dirt depreciation is @{b}. Interpolate the coefficient of utilization (CU) from the room cavity ratio (RCR).

          | RCR | CU |
          |---|---|
          | 1 | 0.81 |
          | 2 | 0.72 |
          | 3 | 0.63 |
          | 4 | 0.54 |

          What is the fewest luminaires that will maintain an average of @{E} fc?
        choice:
          show: '@{it}'
          right: {value: ceil(N)}
          wrong:
            - value: ceil(k / cu)
              why: That meets the target only while the luminaires are new and clean.
            - value: ceil(k / ((0.9 - 0.09 * R * H / h) * a * b))
              why: That takes the cavity from floor to ceiling. It runs only from the work plane to the luminaires.
            - value: ceil(k / (cu * a))
              why: That allows for lumen depreciation but not for dirt. The loss factors multiply.
        verify: u = 0.81 - 0.09 * (2.5 * (H - sus - 3) * 2 * (L + W) / (L * W) - 1); fc(n) = n * lm * u * a * b / (L * W); fc(answer) >= E and fc(answer - 1) < E
        steps:
          - title: Find the room cavity ratio
            text: |
              The cavity is $@{H} - @{sus} - 3 = @{h}$ ft deep.
              $$\text{RCR} = \frac{5(@{h})(@{L} + @{W})}{@{L} \times @{W}} = @{R}$$
          - title: Interpolate in the table
            text: |
              The CU falls by 0.09 between RCR @{floor(R)} and @{floor(R) + 1}.
              $$@{0.9 - 0.09 * floor(R)} - 0.09 \times @{R - floor(R)} = @{cu}$$
          - title: Find the useful light from one luminaire
            text: |
              Only the utilized share reaches the work plane, and both loss factors reduce it.
              $$@{lm}(@{cu})(@{a})(@{b}) \approx @{fix(lm * cu * a * b, 0)}\ \text{lm}$$
          - title: Divide into the light needed
            text: |
              The work plane needs @{E} lm on each of @{commas(L * W)} ft².
              $$N = \frac{@{E} \times @{L * W}}{@{fix(lm * cu * a * b, 0)}} \approx @{fix(N, 1)}$$
              Round up to @{ceil(N)}, since one fewer falls short.
        takeaway: Measure the room cavity from work plane to luminaires, and design for maintained light.
  - id: cost-and-reliability
    title: Energy Cost and Reliability
    cards:
      - title: A bill has two parts
        text: |
          The **energy charge** follows kilowatt-hours, and the **demand charge** follows each month's peak kilowatts. A measure that cuts load at the peak saves on both. Under a **ratchet**, the billed demand is the larger of the month's own peak and a stated share of the year's highest.

          Removing 10 kW for 4,000 hours a year, at \$0.10/kWh and \$12 per kW each month, saves
          $$10(4000 \times 0.10 + 12 \times 12) = \$5{,}440$$
          a year. Simple payback is the extra cost divided by the yearly saving.
      - title: Bring future losses to the present
        text: |
          A cost $A$ at the end of each of $n$ years, discounted at rate $r$, is worth $A$ times
          $$(P/A) = \frac{1 - (1 + r)^{-n}}{r}$$
          today. For 10 years at 5%, the factor is 7.72.

          A transformer has two kinds of loss. Core loss runs at full value for all 8,760 hours. Load loss goes with the **square** of the loading, so half load causes a quarter of it. For a motor, the electrical input is the shaft output divided by the efficiency.
      - title: Series and redundant supplies
        text: |
          With mean up time MTTF and mean repair time MTTR, the unavailability is
          $$U = \frac{\text{MTTR}}{\text{MTTF} + \text{MTTR}}$$
          and the availability is $A = 1 - U$. For rare failures, yearly downtime is the failure rate times the outage time.

          In **series**, availabilities multiply, so small unavailabilities add. In independent **parallel** paths, unavailabilities multiply: two paths that are each down 1% of the time are both down 0.01% of it.

          When several of $n$ like units are needed, the chance that exactly $k$ are down is
          $$\binom{n}{k}U^kA^{n-k}$$
    problems:
      - id: radial-outage-duration
        title: Average outage on a radial supply
        skill: 5
        variants:
          - {f: [1.6, 0.01, 0.04], r: [1.5, 200, 25]}
          - {f: [0.8, 0.006, 0.05], r: [2, 300, 20]}
          - {f: [2.2, 0.008, 0.03], r: [1, 150, 30]}
        let:
          U: dot(f, r)
        prompt: |
          A plant is fed through three elements in series, which fail independently.

          | Element | Failures a year | Hours to restore |
          |---|---|---|
          | Utility | @{f[1]} | @{r[1]} |
          | Transformer | @{f[2]} | @{r[2]} |
          | Cable | @{f[3]} | @{r[3]} |

          Neglecting overlapping failures, what is the average duration of one plant outage?
        number:
          answer: U / sum(f)
          decimals: 2
          unit: h
          slips:
            - value: U
              why: That is the total downtime in a year, not the length of one outage.
            - value: mean(r)
              why: That weights the three restoration times equally, but most outages are the utility's short ones.
        verify: near(sum(f .* (r - answer)) + 1, 1)
        steps:
          - title: Count the outages in a year
            text: |
              Any one failure interrupts a series supply, so the rates add.
              $$@{f[1]} + @{f[2]} + @{f[3]} = @{sum(f)}$$
          - title: Total the yearly downtime
            text: |
              Each element contributes its rate times its restoration time.
              $$\begin{aligned} @{f[1]} \times @{r[1]} &= @{f[1] * r[1]}\ \text{h} \\ @{f[2]} \times @{r[2]} &= @{f[2] * r[2]}\ \text{h} \\ @{f[3]} \times @{r[3]} &= @{f[3] * r[3]}\ \text{h} \end{aligned}$$
          - title: Share the downtime among the outages
            text: |
              The three add to @{U} hours a year.
              $$\frac{@{U}}{@{sum(f)}} \approx @{fix(U / sum(f), 2)}\ \text{h}$$
        takeaway: The average outage of a series system weights each repair time by how often that failure occurs.
      - id: premium-motor-payback
        title: Payback on a more efficient motor
        skill: 4
        kind: chain
        variants:
          - {hp: 100, ld: 75, e1: 92.4, e2: 95.4, h: 4000, c: 0.08, d: 14, X: 1900}
          - {hp: 200, ld: 80, e1: 93.6, e2: 96.2, h: 3000, c: 0.07, d: 16, X: 3800}
          - {hp: 60, ld: 70, e1: 91.0, e2: 95.0, h: 5000, c: 0.09, d: 12, X: 1400}
        let:
          Po: hp * 0.746 * ld / 100
          dP: Po * (100 / e1 - 100 / e2)
          w: h * c + 12 * d
        prompt: |
          A @{hp} hp motor runs at @{ld}% load for @{commas(h)} hours a year, including every monthly peak. At that load a standard model is @{e1}% efficient, and a model costing @{money(X, 0)} more is @{e2}% efficient. The tariff is @{money(c)}/kWh plus @{money(d, 0)} per kW of monthly demand. With 1 hp = 0.746 kW, the simple payback on the extra cost is most nearly:
        choice:
          show: '@{fix(it, 2)} years'
          right: {value: X / (dP * w)}
          wrong:
            - value: X / (dP * h * c)
              why: That counts only the energy charge. The motor also lowers twelve monthly peaks.
            - value: X / (dP * w) * ld / 100
              why: That runs the motor at its full rating, which overstates the saving.
            - value: X / (Po * (e2 - e1) / 100 * w)
              why: That multiplies the output by the difference in efficiency. Each input is the output divided by its efficiency.
        verify: bill(eff) = 12 * (hp * 0.746 * ld / eff) * (d + c * h / 12); near(answer * bill(e1), X + answer * bill(e2))
        steps:
          - title: Find the shaft power
            text: |
              The driven load sets it, so it is the same for both motors.
              $$@{hp} \times 0.746 \times @{ld / 100} = @{Po}\ \text{kW}$$
          - title: Compare the electrical inputs
            text: |
              Each motor draws that output divided by its efficiency.
              $$\frac{@{Po}}{@{e1 / 100}} - \frac{@{Po}}{@{e2 / 100}} \approx @{sig(dP, 4)}\ \text{kW}$$
          - title: Price one kilowatt for a year
            text: |
              It incurs @{commas(h)} kWh and twelve demand charges.
              $$@{h} \times @{c} + 12 \times @{d} = @{money(w, 0)}$$
          - title: Divide the premium by the yearly saving
            text: |
              Simple payback ignores interest.
              $$\frac{@{X}}{@{sig(dP, 4)} \times @{w}} \approx @{fix(X / (dP * w), 2)}\ \text{years}$$
        takeaway: Compare motors by their inputs at the actual load, and count demand as well as energy.
      - id: spare-generator-set
        title: Risk in a plant with one spare generator
        skill: 5
        kind: chain
        variants:
          - {n: 4, G: 800, P: 2200, A: 0.97}
          - {n: 3, G: 1500, P: 2600, A: 0.95}
          - {n: 5, G: 600, P: 2100, A: 0.96}
        let:
          U: 1 - A
          p0: A^n
          p1: n * U * A^(n - 1)
        prompt: |
          An isolated plant has @{n} generators of @{commas(G)} kW each and a steady load of @{commas(P)} kW. Each generator has an availability of @{A}, independently of the others. The expected time in an 8,760-hour year for which the plant cannot carry its whole load is most nearly:
        choice:
          show: '@{commas(it, it < 100 ? 1 : 0)} h'
          right: {value: 8760 * (1 - p0 - p1)}
          wrong:
            - value: 8760 * (1 - p0)
              why: That counts every hour with any unit down, although the plant can spare one.
            - value: 8760 * U^2
              why: That is the time for which one particular pair is down. Any of the @{combinations(n, 2)} pairs causes a shortfall.
            - value: 8760 * (1 - A^(n - 1))
              why: That relies on @{n - 1} particular units, as if the spare could not stand in for them.
        verify: 'near(answer, 8760 * sumOf(f(k) = k * G < P ? binomialPmf(k, n, A) : 0, 0, n))'
        steps:
          - title: Count the units that the load needs
            text: |
              $$\left\lceil \frac{@{P}}{@{G}} \right\rceil = @{n - 1}$$
              So the plant succeeds with no unit down or exactly one down.
          - title: Find the chance of each successful state
            text: |
              The single unit that is down can be any of the @{n}.
              $$P_0 = @{A}^{@{n}} \approx @{fix(p0, 6)}$$
              $$\begin{aligned} P_1 &= @{n}(@{U})(@{A})^{@{n - 1}} \\ &\approx @{fix(p1, 6)} \end{aligned}$$
          - title: Turn the remainder into hours
            text: |
              Those two total @{fix(p0 + p1, 6)}, and every other state is a shortfall.
              $$8760 \times @{fix(1 - p0 - p1, 6)} \approx @{fix(8760 * (1 - p0 - p1), 1)}\ \text{h}$$
        takeaway: With one spare, a plant fails when any two units are down, so count every combination.
      - id: ratchet-saving
        title: Peak shaving under a demand ratchet
        skill: 4
        kind: chain
        variants:
          - {S: 2000, W: 1450, k: 80, X: 300, d: 15}
          - {S: 3000, W: 2100, k: 75, X: 500, d: 12}
          - {S: 1600, W: 1260, k: 90, X: 400, d: 18}
        let:
          b1: S * k / 100
          fl: (S - X) * k / 100
          ans: d * (4 * X + 8 * (b1 - W))
        prompt: |
          A plant's monthly peak is @{commas(S)} kW in each of 4 summer months and @{commas(W)} kW in the other 8. It pays @{money(d, 0)} per kW each month on the greater of that month's peak and @{k}% of the highest peak in the previous 11 months. Thermal storage would cut the summer peaks by @{X} kW and leave the others unchanged. Once the old peaks have aged out, the yearly saving in demand charges is most nearly:
        choice:
          show: '@{money(it, 0)}'
          right: {value: ans}
          wrong:
            - value: 4 * X * d
              why: That counts only the summer bills. The lower peak also lowers the ratchet in the other 8 months.
            - value: d * X * (4 + 8 * k / 100)
              why: That bills the other months at the new ratchet of @{commas(fl)} kW, but their own peak is higher than that.
            - value: 12 * X * d
              why: That takes the full @{X} kW off every month's bill, although only the summer peaks fall that far.
        verify: 'yr(p) = sumOf(f(m) = d * max(m <= 4 ? p : W, p * k / 100), 1, 12); near(answer, yr(S) - yr(S - X))'
        steps:
          - title: Find what is billed outside summer now
            text: |
              $$@{k / 100} \times @{S} = @{b1}\ \text{kW}$$
              This ratchet exceeds the actual @{commas(W)} kW, so it sets those bills.
          - title: Repeat with the storage in service
            text: |
              $$@{k / 100} \times @{S - X} = @{fl}\ \text{kW}$$
              The actual @{commas(W)} kW now governs, so those bills fall by only @{b1 - W} kW.
          - title: Add the savings of both seasons
            text: |
              Each summer month saves the full @{X} kW.
              $$@{d}(4 \times @{X} + 8 \times @{b1 - W}) = @{money(ans, 0)}$$
        takeaway: Under a ratchet, work out the billed demand of each season both before and after the change.
      - id: dual-path-downtime
        title: Downtime with two paths and one switch
        skill: 5
        kind: chain
        variants:
          - {F1: 2000, R1: 4, F2: 980, R2: 20, F3: 200000, R3: 6}
          - {F1: 3000, R1: 3, F2: 780, R2: 20, F3: 250000, R3: 4}
          - {F1: 1500, R1: 6, F2: 1970, R2: 30, F3: 100000, R3: 8}
        let:
          a: R1 / (F1 + R1)
          b: R2 / (F2 + R2)
          c: R3 / (F3 + R3)
          U: a * b + c - a * b * c
        prompt: |
          Either of two independent sources can carry a critical load through one static transfer switch. Transfers are instantaneous, but a failure of the switch drops the load.

          | Element | MTTF (h) | MTTR (h) |
          |---|---|---|
          | Source 1 | @{commas(F1)} | @{R1} |
          | Source 2 | @{commas(F2)} | @{R2} |
          | Switch | @{commas(F3)} | @{R3} |

          The load's expected downtime in a year is most nearly:
        choice:
          show: '@{commas(it)} min'
          right: {value: 525600 * U}
          wrong:
            - value: 525600 * a * b
              why: That counts only overlapping source outages. The switch is in series with both.
            - value: 525600 * c
              why: That treats the pair of sources as perfect, but their outages sometimes overlap.
            - value: 525600 * (a + c)
              why: That is the downtime with source 1 alone, giving no credit for the second path.
        verify: p = F1 / (F1 + R1); q = F2 / (F2 + R2); s = F3 / (F3 + R3); near(answer / 525600, 1 - s * (p * q + p * (1 - q) + (1 - p) * q))
        steps:
          - title: Find the fraction of time that each element is down
            text: |
              Each is its repair time over a whole cycle of running and repair.
              $$\begin{aligned} U_1 &= \frac{@{R1}}{@{F1 + R1}} \approx @{sci(a, 3)} \\ U_2 &= \frac{@{R2}}{@{F2 + R2}} = @{b} \\ U_s &= \frac{@{R3}}{@{F3 + R3}} \approx @{sci(c, 3)} \end{aligned}$$
          - title: Combine the redundant sources
            text: |
              The pair fails only while both are down.
              $$U_1U_2 \approx @{sci(a * b, 3)}$$
          - title: Put the switch in series
            text: |
              Small unavailabilities in series add, to @{sci(U, 3)} here. A year has 525,600 minutes.
              $$525600(@{sci(U, 3)}) \approx @{fix(525600 * U, 0)}\ \text{min}$$
        takeaway: Once the sources are redundant, the element that they share can cause much of the remaining downtime.
      - id: transformer-price-premium
        title: What lower transformer losses are worth
        skill: 4
        kind: chain
        variants:
          - {c1: 2.4, c2: 1.6, w1: 14, w2: 10, hi: 80, lo: 30, h: 10, p: 0.09, n: 20, r: 6}
          - {c1: 3.1, c2: 1.9, w1: 19, w2: 14, hi: 70, lo: 40, h: 12, p: 0.11, n: 25, r: 8}
          - {c1: 1.5, c2: 0.9, w1: 9, w2: 6, hi: 90, lo: 30, h: 8, p: 0.10, n: 15, r: 7}
        let:
          m: (h * (hi / 100)^2 + (24 - h) * (lo / 100)^2) / 24
          av: (h * hi + (24 - h) * lo) / 2400
          dP: c1 - c2 + (w1 - w2) * m
          PA: (1 - (1 + r / 100)^(-n)) / (r / 100)
          k: 8760 * p
        prompt: |
          Two transformers of equal rating have these losses.

          | Unit | No-load loss | Load loss at rating |
          |---|---|---|
          | X | @{c1} kW | @{w1} kW |
          | Y | @{c2} kW | @{w2} kW |

          Every day the load is @{hi}% of rating for @{h} hours and @{lo}% for the rest. Energy costs @{money(p)}/kWh, counted at each year's end. Over @{n} years at @{r}% interest, the largest price premium justified for unit Y is most nearly:
        choice:
          show: '@{money(sig(it, 3), 0)}'
          right: {value: dP * k * PA}
          wrong:
            - value: (c1 - c2 + (w1 - w2) * av) * k * PA
              why: That scales the load loss with the loading. It goes with the square of the loading.
            - value: dP * k * n
              why: That adds @{n} years of savings without discounting them.
            - value: (c1 - c2 + w1 - w2) * m * k * PA
              why: That scales the no-load loss with the load too. It is constant while the unit is energized.
        verify: 'day = sumOf(f(t) = c1 - c2 + (w1 - w2) * ((t <= h ? hi : lo) / 100)^2, 1, 24); near(answer, sumOf(g(y) = 365 * day * p / (1 + r / 100)^y, 1, n))'
        steps:
          - title: Average the square of the loading
            text: |
              Load loss follows current squared, so square before averaging.
              $$\frac{@{h}(@{hi / 100})^2 + @{24 - h}(@{lo / 100})^2}{24} \approx @{fix(m, 4)}$$
          - title: Find the yearly saving
            text: |
              Unit Y saves @{c1 - c2} kW of core loss at all times, and that fraction of @{w1 - w2} kW.
              $$@{c1 - c2} + @{w1 - w2} \times @{fix(m, 4)} \approx @{fix(dP, 3)}\ \text{kW}$$
              $$@{fix(dP, 3)} \times 8760 \times @{p} \approx @{money(dP * k, 0)}$$
          - title: Discount the stream of savings
            text: |
              The premium breaks even when it equals their present worth.
              $$\frac{1 - @{1 + r / 100}^{-@{n}}}{@{r / 100}} \approx @{fix(PA, 3)}$$
              $$@{fix(dP * k, 0)} \times @{fix(PA, 3)} \approx @{money(sig(dP * k * PA, 3), 0)}$$
        takeaway: Value core loss at all hours and load loss by the mean square of the loading, then discount.
