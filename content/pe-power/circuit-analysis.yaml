skills:
  - Solve DC and single-phase circuits for current and complex power
  - Read phase sequence and power flow from phasors
  - Solve balanced and unbalanced wye and delta circuits
  - Put quantities in per unit and change their base
  - Turn a one-line diagram into an impedance network and solve it
  - Convert between phase quantities and symmetrical components
lessons:
  - id: single-phase-and-phasors
    title: DC, Single-Phase and Phasors
    cards:
      - title: One node equation often suffices
        text: |
          When several branches join the same two buses, take the bus voltage as the unknown and make the currents balance. A 130 V source behind 1 Ω that feeds a 12 Ω load gives
          $$\frac{130 - V}{1} = \frac{V}{12}$$
          so $V = 120$ V. The same rules hold for AC, with complex impedances in place of resistances.

          A 120/240 V three-wire service has two equal sources in series. Its neutral carries the **phasor difference** of the two 120 V load currents. If the neutral opens, those loads divide 240 V between them.
      - title: Complex power carries two directions
        text: |
          With current measured into a load,
          $$\mathbf S = \mathbf V\mathbf I^* = P + jQ$$
          The angle of $\mathbf S$ is the voltage's angle minus the current's. A lagging current gives positive $Q$, meaning that vars are absorbed. An angle beyond ±90° gives negative $P$, meaning that watts flow the other way.

          For $120\angle 0^\circ$ V and $10\angle{-30^\circ}$ A, the load takes 1,039 W and 600 var. Loads add as complex powers, never as volt-ampere magnitudes.
      - title: Find the phase voltage before the power factor
        text: |
          Phasors turn counterclockwise, so a phasor that is clockwise from another lags it. The sequence is **abc** if $V_{bc}$ lags $V_{ab}$ by 120°, and **acb** if it leads.

          The power factor angle lies between a line current and its own **line-to-neutral** voltage. In abc sequence, $V_{an}$ is 30° behind $V_{ab}$. In acb sequence it is 30° ahead. Here $V_{an}$ is at −30°, so a current at −50° lags by 20°.
        figures:
          - alt: V ab is at 0 degrees, V bc at minus 120 degrees, V an at minus 30 degrees and I a at minus 50 degrees.
            diagram: |
              arrow 0,0 5<0 "V_{ab}" blue tip
              arrow 0,0 5<-120 "V_{bc}" blue tip
              arrow 0,0 2.9<-30 "V_{an}" dashed tip
              arrow 0,0 4<-50 "I_a" orange tip
              height 150
    problems:
      - id: four-quadrants
        title: Power flow at an intertie
        skill: 2
        variants:
          - {v: 20}
          - {v: -10}
        prompt: |
          At a plant with its own generation, the phase a voltage to neutral is at $@{v}^\circ$. The phase a current is measured flowing **into** the plant. Match each current angle to what the plant is doing.
        match:
          - left: $@{v - 35}^\circ$
            right: Imports kW, imports kvar
            why: The current lags by 35°, so the cosine and sine are both positive.
          - left: $@{v + 35}^\circ$
            right: Imports kW, exports kvar
            why: The current leads by 35°, which keeps $P$ positive and makes $Q$ negative.
          - left: $@{v - 145}^\circ$
            right: Exports kW, imports kvar
            why: A lag of 145° has a negative cosine and a positive sine.
          - left: $@{v + 145}^\circ$
            right: Exports kW, exports kvar
            why: A lead of 145° makes both $P$ and $Q$ negative.
        steps:
          - title: Measure each current from the voltage
            text: |
              The angle of $\mathbf V\mathbf I^*$ is $@{v}^\circ$ minus the current's angle. The four cases give 35°, −35°, 145° and −145°.
          - title: Get the direction of real power from the cosine
            text: |
              Within ±90° the cosine is positive, so the ±35° cases import kilowatts and the ±145° cases export them.
          - title: Get the direction of reactive power from the sine
            text: |
              The sine is positive for 35° and 145°, so those cases import kilovars. The other two export them.
        takeaway: Real and reactive power have independent directions, set by the cosine and sine of one angle.
      - id: charger-and-battery
        title: A charger and battery sharing a DC load
        skill: 1
        variants:
          - {Ec: 132, Rc: 0.2, Eb: 125, Rb: 0.05, R: 1.5}
          - {Ec: 135, Rc: 0.25, Eb: 126, Rb: 0.1, R: 1.25}
          - {Ec: 54, Rc: 0.1, Eb: 50, Rb: 0.04, R: 0.5}
        let:
          G: 1 / Rc + 1 / Rb + 1 / R
          J: Ec / Rc + Eb / Rb
          V: J / G
        prompt: |
          A station's charger (@{Ec} V) and battery (@{Eb} V) are modeled with their internal resistances, as shown. During an emergency they feed a @{R} Ω load. The current that the battery delivers is most nearly:
        figures:
          - alt: A @{Ec} volt charger behind @{Rc} ohms and a @{Eb} volt battery behind @{Rb} ohms are in parallel across a @{R} ohm load, with their positive ends toward the same node.
            circuit: |
              V 0,1 0,0 @{Ec} V
              R 0,0 1,0 @{Rc} Ω
              R 1,0 1,1 @{R} Ω
              R 1,0 2,0 @{Rb} Ω
              battery 2,1 2,0 @{Eb} V
              wire 0,1 2,1
        choice:
          show: '@{fix(it, 0)} A'
          right: {value: (Eb - V) / Rb}
          wrong:
            - value: Eb / (Rb + R)
              why: That has the battery carry the load alone, with the charger off.
            - value: V / R * Rc / (Rc + Rb)
              why: That divides the load by the resistances alone, which works only when the two source voltages are equal.
            - value: (Ec - V) / Rc
              why: That is the charger's share of the load.
        verify: near(answer, circuit([["V",1,0,Ec], ["R",1,2,Rc], ["R",2,0,R], ["R",3,2,Rb], ["V",3,0,Eb]]).i[4])
        steps:
          - title: Balance the currents at the positive bus
            text: |
              Let $V$ be the bus voltage. What the two sources deliver, the load takes.
              $$\frac{@{Ec} - V}{@{Rc}} + \frac{@{Eb} - V}{@{Rb}} = \frac{V}{@{R}}$$
          - title: Collect the terms in the bus voltage
            text: |
              The constants total @{J} A, and the three conductances total @{fix(G, 3)} S.
              $$V = \frac{@{J}}{@{fix(G, 3)}} \approx @{fix(V, 2)}\ \text{V}$$
          - title: Look at the battery's own branch
            text: |
              The bus is below @{Eb} V, so the battery is discharging.
              $$I = \frac{@{Eb} - @{fix(V, 2)}}{@{Rb}} \approx @{fix((Eb - V) / Rb, 0)}\ \text{A}$$
        takeaway: Paralleled sources share load according to both their voltages and their resistances, so solve for the bus first.
      - id: three-wire-line-current
        title: Line current on a three-wire service
        skill: 1
        kind: chain
        variants:
          - {A: 3.6, B: 1.2, S: 9.6, pf: 0.6}
          - {A: 4.8, B: 2.4, S: 12, pf: 0.7}
          - {A: 6.0, B: 1.8, S: 8.4, pf: 0.65}
        let:
          Ia: A / 0.12
          Im: S / 0.24
          M: polar(Im, -acosd(pf))
        prompt: |
          A 120/240 V single-phase, three-wire service supplies a @{A} kW heater from line 1 to neutral, a @{B} kW heater from line 2 to neutral, and a 240 V motor that takes @{S} kVA at @{pf} power factor lagging. The current in line 1 is most nearly:
        choice:
          show: '@{fix(it, 1)} A'
          right: {value: abs(Ia + M)}
          wrong:
            - value: Ia + Im
              why: That adds the magnitudes, but the motor's current lags the heater's.
            - value: abs((A + B) / 0.24 + M)
              why: That divides the total load by 240 V, as if the two heaters were equal.
            - value: abs(Ia + 2 * M)
              why: That finds the motor's current at 120 V, although it is connected across 240 V.
        verify: near(answer, abs(circuit([["V",1,0,120], ["V",0,2,120], ["R",1,0,14.4/A], ["R",2,0,14.4/B], ["Z",1,2,polar(57.6/S, acosd(pf))]]).i[1]))
        steps:
          - title: List the loads that line 1 feeds
            text: |
              It feeds its own heater and the motor. Both voltages are in phase, so take them at 0°.
              $$I_H = \frac{@{A * 1000}}{120} = @{Ia}\ \text{A}$$
          - title: Write the motor's current as a phasor
            text: |
              Its size is $@{S * 1000}/240 = @{Im}$ A, and it lags by @{fix(acosd(pf), 1)}°.
              $$\mathbf I_M = @{rect(M, "j", 3)}\ \text{A}$$
          - title: Add by components
            text: |
              The heater adds only to the in-phase part.
              $$\sqrt{@{Ia + Im * pf}^2 + @{sig(-im(M), 3)}^2} \approx @{fix(abs(Ia + M), 1)}\ \text{A}$$
        takeaway: Each line of a three-wire service carries the phasor sum of its own 120 V load and the 240 V load.
      - id: dc-ground-detector
        title: Resistance of a ground on a station battery
        skill: 1
        kind: chain
        variants:
          - {V: 130, R: 30, Vp: 40}
          - {V: 132, R: 20, Vp: 22}
          - {V: 260, R: 50, Vp: 100}
        let:
          Vn: V - Vp
          F: R * Vp / (Vn - Vp)
        prompt: |
          An ungrounded @{V} V battery has a ground detector made of two @{R} kΩ resistors, as shown. After a fault $R_f$ appears on the positive bus, an ideal voltmeter reads @{Vp} V from that bus to ground. The negative bus has no leakage. What is $R_f$?
        figures:
          - alt: Two @{R} kilohm resistors in series span the battery, with their midpoint grounded. The fault resistance is in parallel with the upper one.
            circuit: |
              battery 0,1.5 0,0.5 @{V} V
              wire 0,0.5 0,0 2,0
              wire 0,1.5 0,2 1,2
              R 1,0 1,1 @{R} kΩ
              R 1,1 1,2 @{R} kΩ
              R 2,0 2,1 R_f
              wire 1,1 2,1
              ground 2,1
        number:
          answer: F
          decimals: 1
          unit: kΩ
          slips:
            - value: R * Vp / Vn
              why: That is the fault in parallel with the upper detector resistor, not the fault alone.
            - value: R * Vp / V
              why: That puts the whole battery voltage across the lower resistor, which has only @{Vn} V.
        verify: near(circuit([["V",1,2,V], ["R",1,0,R], ["R",2,0,R], ["R",1,0,answer]]).v[1], Vp)
        steps:
          - title: Find the current in the healthy side
            text: |
              The lower resistor has the rest of the battery's voltage.
              $$\frac{@{V} - @{Vp}}{@{R}} = @{Vn / R}\ \text{mA}$$
          - title: See how it divides on the faulted side
            text: |
              The battery has no other ground, so all of that arrives through the upper resistor and the fault.
              $$I_f = @{Vn / R} - \frac{@{Vp}}{@{R}} \approx @{fix((Vn - Vp) / R, 3)}\ \text{mA}$$
          - title: Apply Ohm's law to the fault
            text: |
              Volts over milliamperes gives kilohms.
              $$R_f = \frac{@{Vp}}{@{fix((Vn - Vp) / R, 3)}} \approx @{fix(F, 1)}\ \text{k}\Omega$$
        takeaway: A ground on a floating DC system pulls its bus toward ground, in parallel with the detector's own resistor.
      - id: open-service-neutral
        title: Lighting voltage after a neutral breaks
        skill: 1
        kind: chain
        variants:
          - {P: 900, S: 1800, pf: 0.6}
          - {P: 600, S: 1440, pf: 0.6}
          - {P: 1200, S: 1440, pf: 0.8}
        let:
          R: 14400 / P
          z: 14400 / S
          Z: polar(z, acosd(pf))
          T: abs(R + Z)
        prompt: |
          On the 120/240 V service shown, the lighting is rated @{commas(P)} W at unity power factor and the appliance @{commas(S)} VA at @{pf} lagging, both at 120 V. Treat both as constant impedances. With the neutral open, the voltage across the lighting is most nearly:
        figures:
          - alt: Two 120 volt sources in series feed the lighting and the appliance in series. The neutral between the two midpoints is open.
            circuit: |
              AC 0,1 0,0 120 V
              AC 0,2 0,1 120 V
              wire 0,0 2,0
              wire 0,2 2,2
              wire 0,1 0.5,1
              switch 0.5,1 1.5,1 Open
              wire 1.5,1 2,1
              R 2,0 2,1 Lighting
              Z 2,1 2,2 Appliance
        choice:
          show: '@{fix(it, 0)} V'
          right: {value: 240 * R / T}
          wrong:
            - value: 240 * R / (R + z)
              why: That adds the impedances as magnitudes, although their angles differ.
            - value: 240 * z / T
              why: That is the appliance's voltage. The smaller load has the larger impedance and takes more.
            - value: '120'
              why: Only the neutral held the midpoint at 120 V. Without it, unequal loads divide the voltage unequally.
        verify: near(answer, abs(120 - circuit([["V",1,0,120], ["V",0,2,120], ["R",1,3,120^2/P], ["Z",3,2,120^2/polar(S, -acosd(pf))]]).v[3]))
        steps:
          - title: Turn each rating into an impedance
            text: |
              The magnitude is the rated voltage squared over the volt-amperes.
              $$R = \frac{120^2}{@{P}} = @{R}\ \Omega$$
              $$|Z| = \frac{120^2}{@{S}} = @{z}\ \Omega$$
              At @{pf} lagging, the appliance is $@{rect(Z, "j", 2)}$ Ω.
          - title: Put them in series
            text: |
              With no neutral, one current passes through both.
              $$\sqrt{@{R + z * pf}^2 + @{fix(im(Z), 1)}^2} \approx @{fix(T, 2)}\ \Omega$$
          - title: Divide the line-to-line voltage
            text: |
              The lighting's share is its resistance over the series magnitude.
              $$V = 240 \times \frac{@{R}}{@{fix(T, 2)}} \approx @{fix(240 * R / T, 0)}\ \text{V}$$
        takeaway: An open neutral puts the two sides in series and overvolts the more lightly loaded one.
      - id: pf-from-phasors
        title: Power factor from a relay's phasor display
        skill: 2
        kind: chain
        variants:
          - {bc: -120, ia: -55}
          - {bc: 120, ia: -20}
          - {bc: -120, ia: -48}
        let:
          an: bc / 4
          th: an - ia
        prompt: |
          A relay displays these phasors for a balanced load, with $\mathbf V_{ab}$ at 0° and current measured toward the load. The load's power factor is most nearly:
        figures:
          - alt: V ab is at 0 degrees, V bc at @{bc} degrees, V ca at @{-bc} degrees and I a at @{ia} degrees.
            diagram: |
              arrow 0,0 5<0 "V_{ab}" blue tip
              arrow 0,0 5<@{bc} "V_{bc}" blue tip
              arrow 0,0 5<@{-bc} "V_{ca}" blue tip
              arrow 0,0 4.6<@{ia} "I_a at −@{-ia}°" orange tip
        choice:
          show: '@{fix(cosd(it), 2)} @{it > 0 ? "lagging" : "leading"}'
          right: {value: th}
          wrong:
            - value: -ia
              why: That measures the current from $V_{ab}$. The power factor angle is measured from $V_{an}$.
            - value: -an - ia
              why: 'That shifts by 30° in the direction for @{bc < 0 ? "acb" : "abc"} sequence, which is not the sequence shown.'
            - value: -th
              why: That has the direction reversed. The current is clockwise from $V_{an}$, so it lags.
        verify: near(polar(1, answer + ia) * sqrt(3), 1 - polar(1, -bc))
        steps:
          - title: Read the phase sequence
            text: |
              $V_{bc}$ is 120° @{bc < 0 ? "clockwise" : "counterclockwise"} from $V_{ab}$, so it @{bc < 0 ? "lags, and the sequence is abc" : "leads, and the sequence is acb"}.
          - title: Place the line-to-neutral voltage
            text: |
              $V_{an}$ points along $\mathbf V_{ab} - \mathbf V_{ca}$. For this sequence that is 30° @{bc < 0 ? "behind" : "ahead of"} $V_{ab}$, at $@{an}^\circ$.
          - title: Measure the current from it
            text: |
              $$\theta = @{an}^\circ - (@{ia}^\circ) = @{th}^\circ$$
              The angle is positive, so the current lags, and $\cos(@{th}^\circ) \approx @{fix(cosd(th), 2)}$.
        takeaway: Read the sequence first, because it decides which way the 30° shift to the phase voltage goes.
      - id: vars-from-phasors
        title: Reactive power from phasors of different phases
        skill: 2
        kind: chain
        variants:
          - {V: 4.16, I: 200, ca: 120, ic: 65}
          - {V: 12.47, I: 80, ca: -120, ic: -160}
          - {V: 2.4, I: 350, ca: 120, ic: 52}
        let:
          cn: ca * 3 / 4
          th: cn - ic
          S: sqrt(3) * V * I
        prompt: |
          The diagram shows two line voltages and the current toward the load in line **c** of a balanced feeder. The magnitudes are @{V} kV and @{I} A. The total reactive power that the load absorbs is most nearly:
        figures:
          - alt: V ab is at 0 degrees, V ca at @{ca} degrees and I c at @{ic} degrees.
            diagram: |
              arrow 0,0 5<0 "V_{ab} at 0°" blue tip
              arrow 0,0 5<@{ca} "V_{ca} at @{ca < 0 ? "−" : ""}120°" blue tip
              arrow 0,0 3.6<@{ic} "I_c at @{ic < 0 ? "−" : ""}@{abs(ic)}°" orange tip
              height 160
        choice:
          show: '@{commas(sig(it, 3))} kvar'
          right: {value: S * sind(th)}
          wrong:
            - value: S * sind(ca - ic)
              why: That measures the current from the line voltage $V_{ca}$, in place of the phase voltage $V_{cn}$.
            - value: S * cosd(th)
              why: That uses the cosine, which gives the real power in kilowatts.
            - value: V * I * sind(th)
              why: That has the right angle but omits the $\sqrt3$ that goes with line quantities.
        verify: Vca = polar(V, ca); Vbc = -V - Vca; near(answer, im((Vca - Vbc) * conj(polar(I, ic))))
        steps:
          - title: Work out the sequence from the two voltages
            text: |
              The three line voltages sum to zero, so $V_{bc}$ is at $@{-ca}^\circ$. It @{ca > 0 ? "lags" : "leads"} $V_{ab}$, and the sequence is @{ca > 0 ? "abc" : "acb"}.
          - title: Find the voltage that belongs with this current
            text: |
              $I_c$ pairs with $V_{cn}$, which is 30° @{ca > 0 ? "behind" : "ahead of"} $V_{ca}$, at $@{cn}^\circ$.
              $$\theta = @{cn}^\circ @{signed(-ic)}^\circ = @{th}^\circ$$
          - title: Take the quadrature part of the power
            text: |
              The current lags, so the load absorbs vars.
              $$\begin{aligned} Q &= \sqrt3(@{V})(@{I})\sin(@{th}^\circ) \\ &\approx @{commas(sig(S * sind(th), 3))}\ \text{kvar} \end{aligned}$$
        takeaway: Pair each line current with the line-to-neutral voltage of its own phase before taking an angle.
  - id: unbalanced-three-phase
    title: Three-Phase Circuits and Sequence Components
    cards:
      - title: Balanced circuits need only one phase
        text: |
          In a balanced circuit, replace each delta by a wye of one third the impedance, and solve one phase with the line-to-neutral voltage. All the neutral points are at the same potential, whether or not a wire joins them.

          A delta of 24 Ω resistors on 240 V acts as a wye of 8 Ω, so each line carries
          $$\frac{240/\sqrt3}{8} \approx 17.3\ \text{A}$$
      - title: Unbalanced circuits need all three
        text: |
          The $\sqrt3$ shortcuts fail under unbalance. Give each load its own voltage phasor, find its current, and add phasors at each junction.

          - Four-wire wye: $\mathbf I_n = \mathbf I_a + \mathbf I_b + \mathbf I_c$.
          - Delta: $\mathbf I_a = \mathbf I_{ab} - \mathbf I_{ca}$, and likewise around the delta.

          In an ungrounded wye, the load's neutral moves until the three currents sum to zero. With branch admittances $\mathbf Y$ and source phase voltages $\mathbf V$, it settles at
          $$\mathbf V_N = \frac{\sum \mathbf Y\mathbf V}{\sum \mathbf Y}$$
      - title: Any three phasors are three symmetrical sets
        text: |
          With $a = 1\angle 120^\circ$ and abc sequence, phase a's components are
          $$\begin{aligned} I_0 &= \tfrac13(I_a + I_b + I_c) \\ I_1 &= \tfrac13(I_a + aI_b + a^2I_c) \\ I_2 &= \tfrac13(I_a + a^2I_b + aI_c) \end{aligned}$$
          Going back,
          $$\begin{aligned} I_a &= I_0 + I_1 + I_2 \\ I_b &= I_0 + a^2I_1 + aI_2 \\ I_c &= I_0 + aI_1 + a^2I_2 \end{aligned}$$
          Voltages work the same way. A balanced abc set has only positive sequence, and a neutral carries $3I_0$. If 90 A flows in phase a alone, each component is 30 A. In balanced equipment, each sequence voltage drives current through that sequence's own impedance.
    problems:
      - id: wye-load-delta-capacitors
        title: A wye load with delta capacitors
        skill: 3
        kind: chain
        variants:
          - {V: 480, R: 3, X: 4, Xc: 30}
          - {V: 208, R: 1.6, X: 1.2, Xc: 15}
          - {V: 600, R: 6, X: 8, Xc: 54}
        let:
          E: V / sqrt(3)
          IL: E / (R + 1i * X)
          Ic: 3 * E / Xc
        prompt: |
          A balanced @{V} V three-phase bus feeds a wye load of $@{R} + j@{X}$ Ω per phase, in parallel with a delta capacitor bank of $-j@{Xc}$ Ω per branch. The total line current is most nearly:
        choice:
          show: '@{fix(it, 1)} A'
          right: {value: abs(IL + 1i * Ic)}
          wrong:
            - value: abs(IL + 1i * Ic / 3)
              why: That treats the capacitors as a wye of @{Xc} Ω. In delta they draw three times as much line current.
            - value: abs(IL) - Ic
              why: That subtracts magnitudes. The capacitors cancel only the reactive part of the load's current.
            - value: abs(IL - 1i * Ic)
              why: That makes the bank's current lag, as a reactor's would.
        verify: z = R + 1i * X; c = -1i * Xc; u = V / sqrt(3); near(answer, abs(circuit([["V",1,0,u], ["V",2,0,polar(u,-120)], ["V",3,0,polar(u,120)], ["Z",1,4,z], ["Z",2,4,z], ["Z",3,4,z], ["Z",1,2,c], ["Z",2,3,c], ["Z",3,1,c]]).i[1]))
        steps:
          - title: Solve one phase of the wye load
            text: |
              Take the line-to-neutral voltage, @{fix(E, 1)} V, at 0°.
              $$\frac{@{fix(E, 1)}}{@{R} + j@{X}} \approx @{rect(IL, "j", 4)}\ \text{A}$$
          - title: Replace the delta by its wye
            text: |
              The equivalent reactance is one third of @{Xc} Ω, and its current leads by 90°.
              $$\frac{@{fix(E, 1)}}{@{Xc / 3}} \approx @{fix(Ic, 2)}\ \text{A}$$
          - title: Combine the two currents
            text: |
              The bank cuts the lagging component to @{fix(-im(IL) - Ic, 2)} A.
              $$\sqrt{@{fix(re(IL), 2)}^2 + @{fix(-im(IL) - Ic, 2)}^2} \approx @{fix(abs(IL + 1i * Ic), 1)}\ \text{A}$$
        takeaway: Convert a balanced delta to a wye of one third the impedance before combining it with wye loads.
      - id: single-phasing-sequence
        title: Sequence current with one fuse blown
        skill: 6
        variants:
          - {I: 156, F: 124}
          - {I: 90, F: 65}
          - {I: 260, F: 240}
        prompt: |
          The phase a fuse of an ungrounded three-phase motor blows, and the motor keeps running with @{I} A in each of the other two lines. Its full-load current is @{F} A. What is the negative-sequence current, as a percentage of full-load current?
        number:
          answer: 100 * I / sqrt(3) / F
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * I / 3 / F
              why: One third applies when only one phase carries current. Here two do, in opposite directions.
            - value: 200 * I / 3 / F
              why: That adds the two rotated currents as if they were in phase. They end up 60° apart.
        verify: a = polar(1, 120); s = inv([[1, 1, 1], [1, a^2, a], [1, a, a^2]]) * [0, I, -I]; near(abs(s[3]), answer * F / 100)
        steps:
          - title: Relate the two remaining currents
            text: |
              With no neutral, what enters on b leaves on c. So $I_a = 0$ and $I_c = -I_b$.
          - title: Extract the negative sequence
            text: |
              $$I_2 = \tfrac13(a^2 - a)I_b$$
              The unit phasors $a^2$ and $a$ are 120° apart, so their difference has size $\sqrt3$.
              $$|I_2| = \frac{\sqrt3 \times @{I}}{3} \approx @{fix(I / sqrt(3), 2)}\ \text{A}$$
          - title: Compare it with the rating
            text: |
              $$\frac{@{fix(I / sqrt(3), 2)}}{@{F}} \approx @{fix(100 * I / sqrt(3) / F, 1)}\%$$
              This current's field turns against the rotor and heats it quickly.
        takeaway: With one line open, the positive- and negative-sequence currents are each 58% of the line current.
      - id: neutral-mixed-loads
        title: Neutral current with unlike loads
        skill: 3
        kind: chain
        variants:
          - {A: 80, B: 60, C: 40, pf: 0.8}
          - {A: 50, B: 90, C: 70, pf: 0.7}
          - {A: 120, B: 100, C: 60, pf: 0.85}
        let:
          th: acosd(pf)
          Ib: polar(B, -120 - th)
          Ic: polar(C, 120)
          N: A + Ib + Ic
        prompt: |
          A 208Y/120 V, abc-sequence panel serves three linear line-to-neutral loads.

          | Phase | Current | Power factor |
          |---|---|---|
          | a | @{A} A | 1.0 |
          | b | @{B} A | @{pf} lagging |
          | c | @{C} A | 1.0 |

          The neutral current is most nearly:
        choice:
          show: '@{fix(it, 1)} A'
          right: {value: abs(N)}
          wrong:
            - value: abs(A + polar(B, -120) + Ic)
              why: That keeps the three currents 120° apart, which needs equal power factors.
            - value: abs(A + polar(B, -120 + th) + Ic)
              why: That advances phase b's current. A lagging current is behind its voltage.
            - value: abs(A + polar(B, -th) + Ic)
              why: That measures phase b's lag from 0°, in place of its own voltage at −120°.
        verify: near(answer^2, integrate(f(t) = (A * cos(t) + B * cos(t - 2 * pi / 3 - acos(pf)) + C * cos(t + 2 * pi / 3))^2, 0, 2 * pi) / pi)
        steps:
          - title: Give each current its angle
            text: |
              The phase voltages are at 0°, −120° and 120°. Phase b's current lags its voltage by @{fix(th, 1)}°, which puts it at $@{fix(-120 - th, 1)}^\circ$.
          - title: Change to rectangular form
            text: |
              Phasors add by components.
              $$\begin{aligned} \mathbf I_a &= @{A} \\ \mathbf I_b &\approx @{rect(Ib, "j", 4)} \\ \mathbf I_c &\approx @{rect(Ic, "j", 4)} \end{aligned}$$
          - title: Sum them at the neutral
            text: |
              The real parts total $@{fix(re(N), 2)}$ A and the imaginary parts $@{fix(im(N), 2)}$ A.
              $$\sqrt{@{fix(abs(re(N)), 2)}^2 + @{fix(abs(im(N)), 2)}^2} \approx @{fix(abs(N), 1)}\ \text{A}$$
        takeaway: Neutral current depends on the loads' angles as well as their sizes.
      - id: phase-from-sequences
        title: A phase voltage from an event report
        skill: 6
        variants:
          - {kV: 13.8, p: 0.75, n: 0.25, z: 0.45}
          - {kV: 34.5, p: 0.8, n: 0.2, z: 0.55}
          - {kV: 69, p: 0.65, n: 0.35, z: 0.15}
        let:
          B: kV / sqrt(3)
          W: polar(p, -120) - polar(n, 120)
          U: W - z
        prompt: |
          During a ground fault on a @{kV} kV, abc-sequence system, a relay records these per-unit sequence voltages, referred to phase a:
          $$\begin{aligned} V_0 &= @{z}\angle 180^\circ \\ V_1 &= @{p}\angle 0^\circ \\ V_2 &= @{n}\angle 180^\circ \end{aligned}$$
          The voltage from **phase b** to ground is most nearly:
        choice:
          show: '@{sig(it, 3)} kV'
          right: {value: abs(U) * B}
          wrong:
            - value: abs(W) * B
              why: That leaves out the zero sequence, which appears equally in all three voltages to ground.
            - value: abs(U) * kV
              why: That multiplies by the line-to-line base. A voltage to ground takes the line-to-neutral base.
            - value: abs(polar(p - n, -120) - z) * B
              why: That turns both rotating components by −120°. In the negative sequence, phase b leads phase a.
        verify: near((answer * sqrt(3) / kV)^2, integrate(f(t) = (p * cos(t - 2 * pi / 3) - n * cos(t + 2 * pi / 3) - z * cos(t))^2, 0, 2 * pi) / pi)
        steps:
          - title: Turn each component to phase b
            text: |
              In $V_b = V_0 + a^2V_1 + aV_2$, the positive sequence falls back 120° and the negative sequence advances 120°.
              $$\begin{aligned} a^2V_1 &\approx @{rect(polar(p, -120), "j", 3)} \\ aV_2 &\approx @{rect(polar(n, -60), "j", 3)} \end{aligned}$$
          - title: Add the zero sequence unturned
            text: |
              It adds $-@{z}$ to the real part.
              $$V_b \approx @{rect(U, "j", 3)}$$
              The magnitude is @{fix(abs(U), 3)} pu.
          - title: Convert to kilovolts
            text: |
              One per unit to ground is the nominal line-to-neutral voltage.
              $$@{fix(abs(U), 3)} \times \frac{@{kV}}{\sqrt3} \approx @{sig(abs(U) * B, 3)}\ \text{kV}$$
        takeaway: To rebuild phase b, retard the positive sequence, advance the negative, and leave the zero sequence alone.
      - id: unbalanced-delta
        title: A line current into an unbalanced delta
        skill: 3
        kind: chain
        variants:
          - {P: 24, B: 12, S: 36, pf: 0.8}
          - {P: 48, B: 16, S: 24, pf: 0.6}
          - {P: 36, B: 30, S: 48, pf: 0.7}
        let:
          th: acosd(pf)
          A: P / 0.48
          C: polar(S / 0.48, 120 - th)
        prompt: |
          Three single-phase loads are connected line to line on a 480 V, abc-sequence supply. The loads marked in kW are resistive, and the @{S} kVA load has a power factor of @{pf} lagging. The current in line a is most nearly:
        figures:
          - alt: A @{P} kilowatt load joins lines a and b, a @{B} kilowatt load joins b and c, and a @{S} kVA load joins c and a.
            circuit: |
              terminal 0,0 a
              terminal 0,1 b
              terminal 0,2 c
              wire 0,0 2.25,0 2.25,0.5
              wire 0,1 1,1
              wire 0,2 2.25,2 2.25,1.5
              R 1,0 1,1 @{P} kW [right]
              R 1,1 1,2 @{B} kW [right]
              Z 2.25,0.5 2.25,1.5 @{S} kVA [right]
        choice:
          show: '@{fix(it, 0)} A'
          right: {value: abs(A - C)}
          wrong:
            - value: abs(A + C)
              why: That adds $I_{ca}$, which flows toward corner a and so must be subtracted.
            - value: abs(A - polar(S / 0.48, 120))
              why: That ignores the power factor, leaving $I_{ca}$ in phase with its voltage.
            - value: abs(A - polar(S / 0.48, -120 - th))
              why: That puts $V_{ca}$ at −120°, which is the acb sequence.
        verify: u = 480 / sqrt(3); near(answer, abs(circuit([["V",1,0,u], ["V",2,0,polar(u,-120)], ["V",3,0,polar(u,120)], ["R",1,2,230.4/P], ["R",2,3,230.4/B], ["Z",3,1,polar(230.4/S, acosd(pf))]]).i[1]))
        steps:
          - title: Find the current from a to b
            text: |
              Only two of the loads touch line a. Take $V_{ab}$ at 0°, so this resistive current is at 0° too.
              $$I_{ab} = \frac{@{P * 1000}}{480} = @{A}\ \text{A}$$
          - title: Find the current from c to a
            text: |
              Its size is $@{S * 1000}/480 = @{S / 0.48}$ A. It lags $V_{ca}$, which is at 120°, by @{fix(th, 1)}°.
              $$\mathbf I_{ca} \approx @{fix(re(C), 1)} + j@{fix(im(C), 1)}\ \text{A}$$
          - title: Balance the currents at corner a
            text: |
              $I_{ab}$ leaves the corner and $I_{ca}$ arrives, so the line supplies $\mathbf I_{ab} - \mathbf I_{ca}$.
              $$\sqrt{@{fix(A - re(C), 1)}^2 + @{fix(im(C), 1)}^2} \approx @{fix(abs(A - C), 0)}\ \text{A}$$
        takeaway: A delta's line current is the phasor difference of the two branch currents that meet at its corner.
      - id: motor-unbalance-current
        title: Effect of one low phase on a motor
        skill: 6
        kind: chain
        variants:
          - {Va: 253, k: 6, F: 124}
          - {Va: 259, k: 6.5, F: 180}
          - {Va: 247, k: 5.5, F: 65}
        let:
          V2: (277 - Va) / 3
          Z: 460 / sqrt(3) / (k * F)
        prompt: |
          A stuck regulator holds phase a at @{Va} V to neutral, while b and c stay at 277 V. The angles remain 120° apart. The bus feeds an ungrounded 460 V induction motor with a full-load current of @{F} A and a locked-rotor current @{k} times that at rated voltage. Its negative-sequence impedance equals its locked-rotor impedance. Its negative-sequence current is most nearly:
        choice:
          show: '@{fix(it, 1)} A'
          right: {value: V2 / Z}
          wrong:
            - value: 3 * V2 / Z
              why: That takes the whole @{277 - Va} V shortfall as negative sequence. It divides equally among the three sequences.
            - value: V2 / Z / k
              why: That uses the motor's full-load impedance. To a backward field, the rotor looks nearly locked.
            - value: V2 / Z / sqrt(3)
              why: That finds the per-phase impedance from 460 V, in place of the line-to-neutral voltage.
        verify: a = polar(1, 120); s = inv([[1, 1, 1], [1, a^2, a], [1, a, a^2]]) * [Va, 277 * a^2, 277 * a]; near(answer / (k * F), abs(s[3]) * sqrt(3) / 460)
        steps:
          - title: Separate the unbalance from a balanced set
            text: |
              The supply is a balanced 277 V set, less @{277 - Va} V on phase a alone. A lone phasor splits equally among the three sequences.
              $$|V_2| = \frac{277 - @{Va}}{3} = @{V2}\ \text{V}$$
          - title: Find the impedance that this voltage meets
            text: |
              At rated voltage the locked rotor draws $@{k} \times @{F} = @{k * F}$ A.
              $$Z_2 = \frac{460}{\sqrt3 \times @{k * F}} \approx @{fix(Z, 4)}\ \Omega$$
          - title: Solve the negative-sequence circuit
            text: |
              $$I_2 = \frac{@{V2}}{@{fix(Z, 4)}} \approx @{fix(V2 / Z, 1)}\ \text{A}$$
              That is @{fix(100 * V2 / Z / F, 0)}% of full-load current, from a voltage unbalance of only about @{fix(100 * V2 / (277 - V2), 0)}%.
        takeaway: A motor magnifies voltage unbalance into current unbalance by about its locked-rotor ratio.
      - id: negative-sequence-ratio
        title: Unbalance seen by a generator relay
        skill: 6
        kind: chain
        variants:
          - {A: 500, B: 400, b: -135, C: 450, c: 125}
          - {A: 800, B: 700, b: -110, C: 550, c: 135}
          - {A: 300, B: 360, b: -140, C: 270, c: 100}
        let:
          P: A + polar(B, b + 120) + polar(C, c - 120)
          N: A + polar(B, b + 240) + polar(C, c + 120)
          Z: A + polar(B, b) + polar(C, c)
        prompt: |
          A grounded, abc-sequence generator carries these currents, in amperes:
          $$\begin{aligned} I_a &= @{A}\angle 0^\circ \\ I_b &= @{B}\angle{@{b}^\circ} \\ I_c &= @{C}\angle @{c}^\circ \end{aligned}$$
          The ratio of negative- to positive-sequence current is most nearly:
        choice:
          show: '@{fix(it, 1)}%'
          right: {value: 100 * abs(N / P)}
          wrong:
            - value: 100 * abs(Z / P)
              why: That adds the currents without rotating them, which gives the zero sequence.
            - value: 100 * max(abs([A, B, C] - mean(A, B, C))) / mean(A, B, C)
              why: That is the largest deviation from the average magnitude, which ignores the angles.
            - value: 300 * abs(N / P)
              why: That divides the positive-sequence sum by 3 but not the negative-sequence sum.
        verify: a = polar(1, 120); s = inv([[1, 1, 1], [1, a^2, a], [1, a, a^2]]) * [A, polar(B, b), polar(C, c)]; near(answer / 100 * abs(s[2]), abs(s[3]))
        steps:
          - title: Rotate and add for the positive sequence
            text: |
              Advance $I_b$ by 120° and $I_c$ by 240°, which nearly lines them up with $I_a$.
              $$\begin{aligned} aI_b &\approx @{rect(polar(B, b + 120), "j", 4)} \\ a^2I_c &\approx @{rect(polar(C, c - 120), "j", 4)} \\ 3I_1 &\approx @{rect(P, "j", 4)} \end{aligned}$$
          - title: Swap the rotations for the negative sequence
            text: |
              Now the balanced part cancels, and only the unbalance survives.
              $$\begin{aligned} a^2I_b &\approx @{rect(polar(B, b + 240), "j", 4)} \\ aI_c &\approx @{rect(polar(C, c + 120), "j", 4)} \\ 3I_2 &\approx @{rect(N, "j", 4)} \end{aligned}$$
          - title: Divide the magnitudes
            text: |
              The factor of 3 is common to both sums.
              $$\frac{|I_2|}{|I_1|} = \frac{@{sig(abs(N), 4)}}{@{sig(abs(P), 4)}} \approx @{fix(100 * abs(N / P), 1)}\%$$
        takeaway: Sequence components depend on angles as well as magnitudes, so rotate the phasors before adding.
      - id: floating-wye-heater
        title: Voltage in an ungrounded wye
        skill: 3
        kind: chain
        variants:
          - {V: 480, n: 4, k: 2}
          - {V: 600, n: 3, k: 2}
          - {V: 208, n: 5, k: 2}
        let:
          E: V / sqrt(3)
          s: k / (3 * n - k)
        prompt: |
          An ungrounded wye heater on a balanced @{V} V three-phase supply has @{n} identical resistive elements in parallel in each leg. Then @{k} of the elements in leg a burn open. The voltage across what remains of leg a is most nearly:
        figures:
          - alt: Lines a, b and c feed three legs that meet at a floating point N. Leg a has @{n - k} of its elements left, and the others have @{n} each.
            circuit: |
              terminal 0,0 a
              terminal 0,0.75 b
              terminal 0,1.5 c
              wire 0,0 0.5,0
              wire 0,0.75 0.5,0.75
              wire 0,1.5 0.5,1.5
              R 0.5,0 1.5,0 @{n - k} of @{n} [above]
              R 0.5,0.75 1.5,0.75 @{n} of @{n} [above]
              R 0.5,1.5 1.5,1.5 @{n} of @{n} [above]
              wire 1.5,0 2,0 2,1.5 1.5,1.5
              wire 1.5,0.75 2,0.75
              label 2,0.75 N [right]
        choice:
          show: '@{fix(it, 0)} V'
          right: {value: E * (1 + s)}
          wrong:
            - value: E
              why: That holds only with a neutral conductor. Here the common point is free to move.
            - value: E * (1 - s)
              why: That moves the common point toward line a. It moves away from the leg that conducts less.
            - value: 1.5 * E
              why: That is the voltage across leg a once all its elements are open.
        verify: u = V / sqrt(3); near(answer, abs(u - circuit([["V",1,0,u], ["V",2,0,polar(u,-120)], ["V",3,0,polar(u,120)], ["R",1,4,1/(n-k)], ["R",2,4,1/n], ["R",3,4,1/n]]).v[4]))
        steps:
          - title: Write the voltage of the floating point
            text: |
              The three leg currents sum to zero, so N is at the average of the phase voltages, weighted by conductance. Conductance follows the number of elements.
              $$V_N = \frac{@{coef(n - k, "V_a")} + @{n}(V_b + V_c)}{@{3 * n - k}}$$
          - title: Use the balance of the supply
            text: |
              Since $V_b + V_c = -V_a$, the numerator becomes $-@{k}V_a$.
              $$V_N = -@{frac(k, 3 * n - k)}V_a$$
          - title: Subtract to get the leg's voltage
            text: |
              N has moved directly away from line a, so the two magnitudes add.
              $$\frac{@{V}}{\sqrt3}\left(1 + @{frac(k, 3 * n - k)}\right) \approx @{fix(E * (1 + s), 0)}\ \text{V}$$
        takeaway: In an ungrounded wye, losing elements from one leg raises the voltage on the survivors in that leg.
  - id: per-unit-networks
    title: Per Unit and One-Line Diagrams
    cards:
      - title: Two bases fix the rest
        text: |
          Choose one three-phase MVA base for the whole system, and a line-to-line kV base for one zone. The voltage base passes through each transformer by its **rated ratio**, whatever the nominal voltage beyond it.
          $$Z_b = \frac{\text{kV}_b^2}{\text{MVA}_b} \qquad I_b = \frac{\text{kVA}_b}{\sqrt3\,\text{kV}_b}$$
          On 10 MVA and 13.8 kV, the bases are 19.04 Ω and 418 A. This base impedance is per phase of an equivalent wye. In per unit, ideal transformers and factors of $\sqrt3$ disappear, so $S = VI^*$.
      - title: Nameplate values have their own base
        text: |
          A nameplate impedance is in per unit of that equipment's own ratings. The ohms do not change when the base does, so
          $$Z_\text{new} = Z_\text{old}\,\frac{S_\text{new}}{S_\text{old}}\left(\frac{V_\text{old}}{V_\text{new}}\right)^2$$
          An 8% transformer rated 25 MVA is 0.32 pu on 100 MVA at the same voltage.

          A three-winding transformer is a star of three impedances. Each test measures two legs in series, so once the tests are on one base,
          $$Z_H = \tfrac12(Z_{HX} + Z_{HY} - Z_{XY})$$
      - title: From one-line diagram to network
        text: |
          Replace each element by its per-unit impedance. A utility with a short-circuit capacity $S_{sc}$ has an impedance of $S_b/S_{sc}$. To find the Thévenin impedance at a bus, short every source's internal voltage, so that all the sources join at one reference node.

          Here the result is $0.1 + 0.3 = 0.4$ pu. If a loop blocks series and parallel steps, change it to a wye: each leg is the product of its two adjacent sides over the sum of all three.
        figures:
          - alt: A generator of 0.1 per unit feeds a bus through a transformer of 0.3 per unit.
            circuit: |
              generator 0,0 j0.1
              wire 0,0 1,0
              xfmr 1,0 2,0 j0.3
              wire 2,0 2.5,0
              bus 2.5,-0.5 2.5,0.5 Bus
    problems:
      - id: generator-new-base
        title: A generator's reactance on the system base
        skill: 4
        kind: chain
        variants:
          - {S: 60, V: 13.8, X: 0.18, lo: 13.2, hi: 145, B: 138}
          - {S: 250, V: 18, X: 0.22, lo: 17.1, hi: 242, B: 230}
          - {S: 40, V: 13.8, X: 0.15, lo: 13.2, hi: 121, B: 115}
        let:
          Vb: B * lo / hi
          Y: X * 100 / S
        prompt: |
          A @{S} MVA, @{V} kV generator has a subtransient reactance of @{X} pu on its own rating. Its step-up transformer is rated @{lo}–@{hi} kV. A study uses bases of 100 MVA and @{B} kV on the transmission side. The generator's reactance in the study is most nearly:
        choice:
          show: '@{sig(it, 3)} pu'
          right: {value: Y * (V / Vb)^2}
          wrong:
            - value: Y
              why: That changes only the MVA base. The generator's rated voltage differs from its zone's base too.
            - value: Y * (V / lo)^2
              why: That takes the transformer's @{lo} kV rating as the base, which would need a @{hi} kV base on the other side.
            - value: Y * (Vb / V)^2
              why: That inverts the voltage ratio. A lower voltage base means fewer base ohms and a larger per-unit value.
        verify: near(answer * B^2 / 100, X * V^2 / S * (hi / lo)^2)
        steps:
          - title: Carry the voltage base through the transformer
            text: |
              The bases must stand in the transformer's rated ratio.
              $$V_b = @{B} \times \frac{@{lo}}{@{hi}} \approx @{fix(Vb, 3)}\ \text{kV}$$
          - title: Change the power base
            text: |
              Per-unit impedance is proportional to the MVA base.
              $$@{X} \times \frac{100}{@{S}} = @{Y}$$
          - title: Change the voltage base
            text: |
              Base ohms go with the square of the voltage base, so the ratio is old over new, squared.
              $$@{Y}\left(\frac{@{V}}{@{fix(Vb, 3)}}\right)^2 \approx @{sig(Y * (V / Vb)^2, 3)}$$
        takeaway: A zone's voltage base comes from the transformer ratio, not from the equipment ratings in that zone.
      - id: bank-ohms
        title: Ohms of a transformer bank
        skill: 4
        variants:
          - {S: 500, V: 12.47, Z: 4.5}
          - {S: 333, V: 13.8, Z: 4.0}
          - {S: 833, V: 24.94, Z: 5.5}
        let:
          Zb: V^2 / (3 * S / 1000)
        prompt: |
          Three single-phase transformers, each rated @{S} kVA and @{commas(V * 1000)}–277 V with @{Z}% impedance, are connected delta-wye to supply 480Y/277 V. What is the bank's impedance per phase in an equivalent **wye** circuit on the high-voltage side?
        number:
          answer: Z / 100 * Zb
          decimals: 2
          unit: Ω
          slips:
            - value: 3 * Z / 100 * Zb
              why: That is the impedance of one unit, which is a branch of the delta. The equivalent wye has one third of it.
            - value: Z / 100 * Zb / 3
              why: That divides by 3 once too often. Three-phase bases already give wye ohms.
        verify: near(3 * answer * (S / V), Z / 100 * V * 1000)
        steps:
          - title: Rate the bank as one three-phase transformer
            text: |
              Three units make @{3 * S / 1000} MVA. In delta each primary takes the line voltage, @{V} kV. The percent impedance on this rating is still @{Z}%.
          - title: Find the base impedance
            text: |
              Line-to-line kV and three-phase MVA give ohms per phase of a wye, whatever the real connection.
              $$Z_b = \frac{@{V}^2}{@{3 * S / 1000}} \approx @{fix(Zb, 1)}\ \Omega$$
          - title: Convert from per unit
            text: |
              $$Z = @{Z / 100} \times @{fix(Zb, 1)} \approx @{fix(Z / 100 * Zb, 2)}\ \Omega$$
              As a check, one unit has @{fix(3 * Z / 100 * Zb, 1)} Ω on its own rating, and a delta converts to a wye of one third of that.
        takeaway: A bank keeps its units' percent impedance, and three-phase bases turn it into equivalent wye ohms.
      - id: load-series-reactance
        title: A load as a per-unit impedance
        skill: 4
        kind: chain
        variants:
          - {P: 12, pf: 0.8, V: 12.6, B: 13.8, Sb: 50}
          - {P: 27, pf: 0.9, V: 32.4, B: 34.5, Sb: 100}
          - {P: 3.4, pf: 0.85, V: 3.9, B: 4.16, Sb: 10}
        let:
          v: V / B
          s: P / pf / Sb
          sn: sqrt(1 - pf^2)
        prompt: |
          A three-phase load takes @{P} MW at @{pf} power factor lagging when its bus is at @{V} kV. It is to be modeled as a resistance in **series** with a reactance, on bases of @{Sb} MVA and @{B} kV. The reactance is most nearly:
        choice:
          show: '@{fix(it, 2)} pu'
          right: {value: v^2 / s * sn}
          wrong:
            - value: sn / s
              why: That takes the bus voltage as 1.0 pu, but the load draws this power at only @{V} kV.
            - value: v^2 / (s * sn)
              why: That is $V^2/Q$, the reactance of a parallel model.
            - value: v^2 / (P / Sb) * sn
              why: That finds the impedance's magnitude from the megawatts, in place of the MVA.
        verify: Z = answer * B^2 / Sb * (1 / tan(acos(pf)) + 1i); near(re(V^2 / conj(Z)), P)
        steps:
          - title: Put the operating point in per unit
            text: |
              The apparent power is $@{P}/@{pf} = @{P / pf}$ MVA.
              $$S = \frac{@{P / pf}}{@{Sb}} = @{s}$$
              $$V = \frac{@{V}}{@{B}} \approx @{fix(v, 4)}$$
          - title: Find the size of the impedance
            text: |
              The current is $S/V$, so $V/I$ equals $V^2/S$.
              $$|Z| = \frac{@{fix(v, 4)}^2}{@{s}} \approx @{fix(v^2 / s, 3)}$$
          - title: Take its reactive part
            text: |
              A series impedance has the power factor angle, whose sine is @{fix(sn, 4)}.
              $$X = @{fix(v^2 / s, 3)} \times @{fix(sn, 4)} \approx @{fix(v^2 / s * sn, 2)}$$
        takeaway: A load's per-unit impedance is its actual per-unit voltage squared over its per-unit apparent power.
      - id: three-winding-star
        title: Tertiary leg of a three-winding transformer
        skill: 4
        kind: chain
        variants:
          - {a: 9, b: 7, c: 4.5, S: 60, T: 20}
          - {a: 11, b: 9, c: 6, S: 100, T: 25}
          - {a: 8, b: 6, c: 3.5, S: 40, T: 10}
        let:
          A: a / S
          B: b / T
          C: c / T
        prompt: |
          Short-circuit tests on a three-winding transformer give these reactances.

          | Windings | Reactance | Test base |
          |---|---|---|
          | H to X | @{a}% | @{S} MVA |
          | H to Y | @{b}% | @{T} MVA |
          | X to Y | @{c}% | @{T} MVA |

          In the star equivalent on a 100 MVA base, the reactance of the Y leg is most nearly:
        choice:
          show: '@{fix(it, 3)} pu'
          right: {value: (B + C - A) / 2}
          wrong:
            - value: (b + c - a) / 2 / T
              why: That combines the percentages as given, although the H to X test is on a different base.
            - value: B + C - A
              why: That omits the halving. The two tests that involve Y count its leg twice.
            - value: (A + B - C) / 2
              why: That subtracts the X to Y test, which isolates the H leg.
        verify: z = inv([[1, 1, 0], [1, 0, 1], [0, 1, 1]]) * [a / S, b / T, c / T]; near(answer, z[3])
        steps:
          - title: Bring the three tests to one base
            text: |
              Scale each per-unit value by 100 MVA over its own test base.
              $$\begin{aligned} X_{HX} &= @{a / 100} \times \tfrac{100}{@{S}} = @{A} \\ X_{HY} &= @{b / 100} \times \tfrac{100}{@{T}} = @{B} \\ X_{XY} &= @{c / 100} \times \tfrac{100}{@{T}} = @{C} \end{aligned}$$
          - title: Combine the tests so that two legs cancel
            text: |
              Each test is two legs in series. Adding the two that include Y gives $X_H + X_X + 2X_Y$, and subtracting $X_{HX}$ leaves $2X_Y$.
          - title: Halve what is left
            text: |
              $$X_Y = \frac{@{B} + @{C} - @{A}}{2} \approx @{fix((B + C - A) / 2, 3)}$$
              This leg is in series with every fault on the tertiary.
        takeaway: Put a three-winding transformer's tests on a common base before splitting them into star legs.
      - id: plant-thevenin
        title: Thévenin reactance at a cogeneration bus
        skill: 5
        kind: chain
        variants:
          - {U: 1000, T: 30, Zt: 9, G: 25, Xg: 15}
          - {U: 800, T: 20, Zt: 8, G: 10, Xg: 12}
          - {U: 1250, T: 50, Zt: 10, G: 40, Xg: 18}
        let:
          u: 100 / U
          t: Zt / T
          g: Xg / G
          X: parallel(u + t, g)
          Zb: 13.8^2 / 100
        prompt: |
          In the one-line diagram, the utility's three-phase short-circuit capacity is @{commas(U)} MVA. The transformer is rated 115–13.8 kV and the generator 13.8 kV, with reactances on their own ratings. The Thévenin reactance per phase at the 13.8 kV bus is most nearly:
        figures:
          - alt: The utility feeds the 13.8 kV bus through a @{T} MVA, @{Zt} percent transformer. A @{G} MVA, @{Xg} percent generator is on the same bus.
            circuit: |
              terminal 0,0 Utility [above]
              wire 0,0 0.75,0
              xfmr 0.75,0 1.75,0 @{T} MVA | @{Zt}% [below]
              wire 1.75,0 2.25,0
              bus 2.25,-0.5 2.25,0.5 13.8 kV [above]
              wire 2.25,0 3.25,0
              generator 3.25,0 @{G} MVA | @{Xg}% [below]
        choice:
          show: '@{sig(it, 3)} Ω'
          right: {value: X * Zb}
          wrong:
            - value: parallel(t, g) * Zb
              why: That treats the utility as an infinite bus, with no reactance of its own.
            - value: (u + t + g) * Zb
              why: That puts the generator in series with the utility. Seen from the bus, they are parallel paths.
            - value: (u + t) * Zb
              why: That leaves out the generator, which also holds up the bus.
        verify: k = 13.8^2; near(answer, circuit([["I",0,1,1], ["R",1,2,Zt/100*k/T], ["R",2,0,115^2/U*(13.8/115)^2], ["R",1,0,Xg/100*k/G]]).v[1])
        steps:
          - title: Put every reactance on one base
            text: |
              Choose 100 MVA. The utility's reactance is the base over its short-circuit capacity.
              $$\begin{aligned} X_U &= \tfrac{100}{@{U}} = @{u} \\ X_T &= @{Zt / 100} \times \tfrac{100}{@{T}} = @{t} \\ X_G &= @{Xg / 100} \times \tfrac{100}{@{G}} = @{g} \end{aligned}$$
          - title: Reduce the network as seen from the bus
            text: |
              The utility and transformer total @{u + t} pu, in parallel with the generator.
              $$\frac{@{u + t} \times @{g}}{@{u + t} + @{g}} \approx @{fix(X, 4)}$$
          - title: Return to ohms
            text: |
              Use the base impedance of the 13.8 kV zone.
              $$@{fix(X, 4)} \times \frac{13.8^2}{100} \approx @{sig(X * Zb, 3)}\ \Omega$$
        takeaway: Sources on opposite sides of a bus are in parallel in its Thévenin equivalent.
      - id: generator-terminal-voltage
        title: Generator voltage needed for a remote load
        skill: 5
        kind: chain
        variants:
          - {T1: 50, T2: 40, XL: 38, S: 35, pf: 0.8}
          - {T1: 100, T2: 80, XL: 46, S: 60, pf: 0.9}
          - {T1: 40, T2: 25, XL: 57, S: 20, pf: 0.85}
        let:
          xl: XL / 190.44
          X: 10 / T1 + xl + 8 / T2
          I: polar(S / 100, -acosd(pf))
          V: 1 + 1i * X * I
        prompt: |
          The load takes @{S} MVA at @{pf} power factor lagging, with 12.47 kV at its bus. T1 is rated @{T1} MVA, 13.2–138 kV, with 10% reactance. T2 is rated @{T2} MVA, 138–12.47 kV, with 8% reactance. Neglecting resistance and line charging, the generator's terminal voltage is most nearly:
        figures:
          - alt: A generator feeds a load through transformer T1, a line of @{XL} ohms reactance and transformer T2.
            circuit: |
              generator 0,0
              wire 0,0 0.5,0
              xfmr 0.5,0 1.5,0 T1
              L 1.5,0 2.5,0 j@{XL} Ω
              xfmr 2.5,0 3.5,0 T2
              wire 3.5,0 3.75,0
              load 3.75,0 3.75,1 Load [left]
        choice:
          show: '@{fix(it, 1)} kV'
          right: {value: 13.2 * abs(V)}
          wrong:
            - value: 13.2 * (1 + X * S / 100)
              why: That adds the whole reactive drop to the load voltage, as if the two were in phase.
            - value: 13.2 * abs(1 + 1i * X * conj(I))
              why: That gives the current a leading angle, so the voltage rises toward the load.
            - value: 13.2 * abs(1 + 1i * (X - xl) * I)
              why: That counts the two transformers but leaves out the line.
        verify: J = polar(S / (sqrt(3) * 138), -acosd(pf)); near(answer * 138 / 13.2 / sqrt(3), abs(138 / sqrt(3) + 1i * J * (0.1 * 138^2 / T1 + XL + 0.08 * 138^2 / T2)))
        steps:
          - title: Total the series reactance in per unit
            text: |
              On 100 MVA, T1 is @{10 / T1} pu and T2 is @{8 / T2} pu. The line's base is $138^2/100 = 190.44$ Ω.
              $$@{10 / T1} + \frac{@{XL}}{190.44} + @{8 / T2} \approx @{fix(X, 4)}$$
          - title: Find the load current
            text: |
              The load bus is at its base voltage, so take it as $1\angle 0^\circ$. The current is then @{S / 100} pu, lagging by @{fix(acosd(pf), 1)}°.
              $$I \approx @{rect(I, "j", 3)}$$
          - title: Add the drop as a phasor
            text: |
              Multiplying by $jX$ turns the lagging part of the current into an in-phase drop.
              $$V_G = 1 + jXI \approx @{rect(V, "j", 4)}$$
          - title: Scale by the generator zone's base
            text: |
              The magnitude is @{fix(abs(V), 3)} pu, and T1 makes that zone's base 13.2 kV.
              $$@{fix(abs(V), 3)} \times 13.2 \approx @{fix(13.2 * abs(V), 1)}\ \text{kV}$$
        takeaway: In per unit, a chain of transformers and lines is a single series circuit.
      - id: mismatched-ratio-current
        title: Load current beyond two unlike transformers
        skill: 5
        kind: chain
        variants:
          - {h2: 66, lo: 4.16, XL: 60, R: 1.8, z: 7}
          - {h2: 63, lo: 2.4, XL: 45, R: 0.7, z: 8}
          - {h2: 72, lo: 12.47, XL: 70, R: 15, z: 6}
        let:
          Vb: 69 * lo / h2
          x2: z / 100 * (h2 / 69)^2
          X: 0.08 + XL / 476.1 + x2
          r: R * 10 / Vb^2
          Ib: 10000 / (sqrt(3) * Vb)
          I: Ib / hypot(r, X)
        prompt: |
          The source bus is held at 13.8 kV. Both transformers are rated 10 MVA. T1 is 13.8–69 kV with 8% reactance, and T2 is @{h2}–@{lo} kV with @{z}% reactance. The load is a balanced wye of @{R} Ω resistors. The line current at the load is most nearly:
        figures:
          - alt: A 13.8 kV bus feeds a resistive load through transformer T1, a line of @{XL} ohms reactance and transformer T2.
            circuit: |
              bus 0,-0.5 0,0.5 13.8 kV [below]
              wire 0,0 0.25,0
              xfmr 0.25,0 1.25,0 T1
              L 1.25,0 2.25,0 j@{XL} Ω
              xfmr 2.25,0 3.25,0 T2
              wire 3.25,0 3.5,0
              load 3.5,0 3.5,1 @{R} Ω [left]
        choice:
          show: '@{commas(sig(it, 3))} A'
          right: {value: I}
          wrong:
            - value: 10000 / (sqrt(3) * lo) / hypot(R * 10 / lo^2, 0.08 + XL / 476.1 + z / 100)
              why: That takes @{lo} kV as the load zone's base, as though T2's primary were rated 69 kV.
            - value: Ib / (r + X)
              why: That adds the load's resistance and the reactance arithmetically. They are at right angles.
            - value: I * sqrt(3)
              why: That leaves the $\sqrt3$ out of the base current.
        verify: n = lo / h2; Z = R + 1i * ((0.08 * 69^2 / 10 + XL) * n^2 + z / 100 * lo^2 / 10); near(answer * abs(Z), 69000 / sqrt(3) * n)
        steps:
          - title: Set the bases zone by zone
            text: |
              Use 10 MVA, with 13.8 kV at the source and so 69 kV on the line. T2's ratio then fixes the load zone.
              $$V_b = 69 \times \frac{@{lo}}{@{h2}} \approx @{sig(Vb, 4)}\ \text{kV}$$
              Its other bases are @{sig(Vb^2 / 10, 4)} Ω and @{sig(Ib, 4)} A.
          - title: Convert the reactances
            text: |
              T2's rated voltage is not the base, so it needs correcting. The line's base is 476.1 Ω.
              $$@{z / 100}\left(\frac{@{h2}}{69}\right)^2 \approx @{fix(x2, 4)}$$
              $$0.08 + \frac{@{XL}}{476.1} + @{fix(x2, 4)} \approx @{fix(X, 4)}$$
          - title: Solve the series circuit
            text: |
              The load is $@{R}/@{sig(Vb^2 / 10, 4)} \approx @{fix(r, 3)}$ pu, and the source is 1.0 pu.
              $$I = \frac{1}{\sqrt{@{fix(r, 3)}^2 + @{fix(X, 4)}^2}} \approx @{fix(I / Ib, 3)}$$
          - title: Return to amperes in the load zone
            text: |
              The per-unit current is the same everywhere, but each zone has its own base.
              $$@{fix(I / Ib, 3)} \times @{sig(Ib, 4)} \approx @{commas(sig(I, 3))}\ \text{A}$$
        takeaway: When transformer ratings do not match, let the bases follow the ratios and correct each impedance to them.
      - id: three-bus-thevenin
        title: Reducing a three-bus loop
        skill: 5
        kind: chain
        variants:
          - {g1: 0.1, g2: 0.5, a: 0.1, b: 0.3, c: 0.1}
          - {g1: 0.6, g2: 0.15, a: 0.2, b: 0.2, c: 0.6}
          - {g1: 0.12, g2: 0.8, a: 0.15, b: 0.5, c: 0.1}
        let:
          s: a + b + c
          y1: a * b / s
          y2: a * c / s
          y3: b * c / s
          P: parallel(g1 + y1, g2 + y2)
        prompt: |
          The one-line diagram gives the reactances of two generators and three lines, in per unit on one base. The Thévenin reactance at bus 3 is most nearly:
        figures:
          - alt: Generators of @{g1} and @{g2} per unit feed buses 1 and 2. The lines are @{a} from bus 1 to 2, @{b} from 1 to 3, and @{c} from 2 to 3.
            circuit: |
              generator 0.5,0 j@{g1} [left]
              generator 2.5,0 j@{g2} [right]
              wire 0.5,0 0.5,0.75
              wire 2.5,0 2.5,0.75
              bus 0,0.75 1,0.75 1 [left]
              bus 2,0.75 3,0.75 2 [right]
              wire 0.75,0.75 0.75,1.25 1,1.25
              L 1,1.25 2,1.25 j@{a} [below]
              wire 2,1.25 2.25,1.25 2.25,0.75
              wire 0.25,0.75 0.25,1.25
              wire 2.75,0.75 2.75,1.25
              L 0.25,1.25 0.25,2.25 j@{b} [left]
              L 2.75,1.25 2.75,2.25 j@{c} [right]
              bus 0,2.25 3,2.25 3 [below]
        choice:
          show: '@{fix(it, 3)} pu'
          right: {value: P + y3}
          wrong:
            - value: parallel(g1 + b, g2 + c)
              why: That drops the line from 1 to 2, which carries current because the two paths are not in proportion.
            - value: parallel(g1, g2) + parallel(b, c)
              why: That merges buses 1 and 2, as if the line between them had no reactance.
            - value: P
              why: That stops at the center of the equivalent wye and omits the leg out to bus 3.
        verify: near(answer, circuit([["I",0,3,1], ["R",1,0,g1], ["R",2,0,g2], ["R",1,2,a], ["R",1,3,b], ["R",2,3,c]]).v[3])
        steps:
          - title: Replace the loop of lines by a wye
            text: |
              No two branches are in series or parallel yet. Each leg is the product of the two lines at its bus over the sum of all three, @{s}.
              $$\begin{aligned} X_1 &= \tfrac{@{a} \times @{b}}{@{s}} = @{y1} \\ X_2 &= \tfrac{@{a} \times @{c}}{@{s}} = @{y2} \\ X_3 &= \tfrac{@{b} \times @{c}}{@{s}} \approx @{fix(y3, 4)} \end{aligned}$$
          - title: Combine the two generator paths
            text: |
              Each generator is in series with its own leg, giving @{g1 + y1} and @{g2 + y2}. With the sources shorted, these are in parallel.
              $$\frac{@{g1 + y1} \times @{g2 + y2}}{@{g1 + y1} + @{g2 + y2}} \approx @{fix(P, 4)}$$
          - title: Add the leg to bus 3
            text: |
              All the current passes through it.
              $$@{fix(P, 4)} + @{fix(y3, 4)} \approx @{fix(P + y3, 3)}$$
        takeaway: A delta-to-wye change opens up a looped network for series and parallel reduction.
