skills:
  - Find the rms value of a periodic waveform
  - Find the average power that an AC load absorbs
  - Use the power triangle for reactive power, apparent power and power factor
  - Size a capacitor to correct a lagging power factor
  - Convert between line and phase values in wye and delta loads
  - Find the total power of a balanced three-phase load
lessons:
  - id: rms-average-power
    title: RMS and Average Power
    cards:
      - title: Root of the mean of the square
        text: |
          The **rms** value of a waveform is the steady DC value that would heat a resistor equally. Square the waveform, average over one whole period, and take the root.
          $$V_\text{rms} = \sqrt{\frac{1}{T}\int_0^T v^2\,dt}$$
          This pulse is 8 V for a quarter of each period. Its mean square is $64/4 = 16$, so its rms value is 4 V, although its average is only 2 V.
        figures:
          - alt: A voltage is 8 V for 1 ms and zero for 3 ms, then repeats.
            plot: |
              x 0..8 "t (ms)" step=1
              y 0..10 "v (V)" step=2
              axes height=110
              line 0,8 1,8 1,0 4,0 4,8 5,8 5,0 8,0
      - title: Sinusoids and mixtures
        text: |
          A squared cosine averages one half, so a sinusoid of amplitude $V_m$ has
          $$V_\text{rms} = \frac{V_m}{\sqrt2}$$
          Other shapes have other factors.

          When a waveform is a sum of parts at **different** frequencies, DC included, their mean squares add. So 3 V of DC plus a ripple of 4 V rms has an rms value of $\sqrt{9 + 16} = 5$ V.
      - title: Average power
        text: |
          For any waveform, a resistor absorbs $P = I_\text{rms}^2R$, which is also $V_\text{rms}^2/R$ with its own voltage. Ideal inductors and capacitors give back all that they take, so they absorb no average power.

          For a load with sinusoidal voltage and current that differ in phase by $\theta$,
          $$P = V_\text{rms}I_\text{rms}\cos\theta$$
          With amplitudes in place of rms values, include a factor of one half. Amplitudes of 10 V and 4 A, 60° apart, give $\tfrac12(10)(4)(0.5) = 10$ W.
    problems:
      - id: power-from-waveforms
        title: Average power from two sinusoids
        skill: 2
        variants:
          - {V: 170, I: 4, pv: 20, pc: 40}
          - {V: 100, I: 6, pv: 10, pc: 25}
          - {V: 50, I: 3, pv: 45, pc: 30}
        let:
          th: pv + pc
          P: V * I / 2 * cosd(th)
        prompt: |
          A load's voltage, and the current into its + terminal, are
          $$\begin{aligned} v &= @{V}\cos(377t + @{pv}^\circ)\ \text{V} \\ i &= @{I}\cos(377t - @{pc}^\circ)\ \text{A} \end{aligned}$$
          What average power does it absorb?
        number:
          answer: P
          significant: 3
          unit: W
          slips:
            - value: 2 * P
              why: That treats the amplitudes as rms values, which doubles the power.
            - value: V * I / 2 * cosd(pv - pc)
              why: That loses the sign of the current's angle. The two waves are @{th}° apart.
        verify: near(answer, integrate(p(x) = V * cosd(x + pv) * I * cosd(x - pc), 0, 360) / 360)
        steps:
          - title: Find the angle between voltage and current
            text: |
              Both are cosines, so subtract their angles, signs included.
              $$\theta = @{pv}^\circ - (-@{pc}^\circ) = @{th}^\circ$$
          - title: Multiply the rms values
            text: |
              The waveforms show amplitudes. Dividing each by $\sqrt2$ halves their product.
              $$\frac{@{V} \times @{I}}{2} = @{V * I / 2}\ \text{VA}$$
          - title: Keep the part that is in phase
            text: |
              Only the part of the current in step with the voltage delivers energy over a whole cycle.
              $$P = @{V * I / 2}\cos(@{th}^\circ) \approx @{sig(P, 3)}\ \text{W}$$
        takeaway: Average power is half the product of the amplitudes, times the cosine of the angle between them.
      - id: rms-of-steps
        title: The rms value of a stepped current
        skill: 1
        variants:
          - {a: 6, b: 4, t1: 1, t2: 3}
          - {a: 4, b: 6, t1: 3, t2: 4}
          - {a: 8, b: 4, t1: 2, t2: 3}
        let:
          S: a^2 * t1 + b^2 * (t2 - t1)
        prompt: |
          This current repeats every 5 ms. What is its rms value?
        figures:
          - alt: In each 5 ms period, the current is @{a} A until @{t1} ms, then −@{b} A until @{t2} ms, then zero.
            plot: |
              x 0..10 "t (ms)" step=1
              y -8..10 "i (A)" step=2
              line 0,@{a} @{t1},@{a} @{t1},-@{b} @{t2},-@{b} @{t2},0 5,0 5,@{a} @{5 + t1},@{a} @{5 + t1},-@{b} @{5 + t2},-@{b} @{5 + t2},0 10,0
        number:
          answer: sqrt(S / 5)
          significant: 3
          unit: A
          slips:
            - value: sqrt(S / t2)
              why: That averages over only the @{t2} ms when current flows. The idle time is part of the period.
            - value: (a * t1 + b * (t2 - t1)) / 5
              why: That averages the size of the current without squaring it, which gives the larger level too little weight.
        verify: near(answer^2, mean(map(1:50, f(k) = ((k - 0.5) / 10 < t1) * a^2 + ((k - 0.5) / 10 > t1 and (k - 0.5) / 10 < t2) * b^2)))
        steps:
          - title: Square each level and weight it by its time
            text: |
              A negative current heats just as a positive one does, and squaring removes its sign. In A² times milliseconds, the area under $i^2$ is
              $$@{a}^2 \times @{t1} + (-@{b})^2 \times @{t2 - t1} = @{S}$$
          - title: Average over the whole period
            text: |
              The stretch at zero adds no area, but it still counts as time.
              $$\frac{@{S}}{5} = @{S / 5}\ \text{A}^2$$
          - title: Take the square root
            text: |
              This returns from the mean square to amperes.
              $$I_\text{rms} = \sqrt{@{S / 5}} \approx @{sig(sqrt(S / 5), 3)}\ \text{A}$$
        takeaway: Square before you average, and average over the whole period, idle time included.
      - id: rms-with-offset
        title: A sinusoid riding on DC
        skill: 1
        variants:
          - {D: 6, A: 8}
          - {D: 12, A: 10}
          - {D: 5, A: 12}
        let:
          M: D^2 + A^2 / 2
        prompt: |
          What is the rms value of $v = @{D} + @{A}\cos(\omega t)$ volts?
        choice:
          show: '@{fix(it, 1)} V'
          right: {value: sqrt(M)}
          wrong:
            - value: D + A / sqrt(2)
              why: That adds the two rms values. It is their squares that add.
            - value: sqrt(D^2 + A^2)
              why: That uses the sinusoid's amplitude. Its mean square is only half of its amplitude squared.
            - value: sqrt((D^2 + A^2) / 2)
              why: That divides the DC part by $\sqrt2$ too. A constant is its own rms value.
        verify: near(answer^2, integrate(f(x) = (D + A * cos(x))^2, 0, 2 * pi) / (2 * pi))
        steps:
          - title: Square the whole waveform
            text: |
              Squaring a sum gives two squares and a cross term.
              $$\begin{aligned} v^2 = @{D^2} &+ @{2 * D * A}\cos(\omega t) \\ &+ @{A^2}\cos^2(\omega t) \end{aligned}$$
          - title: Average each term over a cycle
            text: |
              A cosine averages zero, which removes the cross term, and a squared cosine averages one half.
              $$@{D^2} + 0 + \frac{@{A^2}}{2} = @{M}\ \text{V}^2$$
          - title: Take the root of the total
            text: |
              The ripple adds heating, so the result must be above the @{D} V average.
              $$V_\text{rms} = \sqrt{@{M}} \approx @{fix(sqrt(M), 1)}\ \text{V}$$
        takeaway: Parts at different frequencies combine through the squares of their rms values.
      - id: power-through-line
        title: Power at the end of a line
        skill: 2
        kind: chain
        variants:
          - {V: 120, r: 1, xl: 2, R: 11, X: 7}
          - {V: 240, r: 2, xl: 3, R: 22, X: 15}
          - {V: 130, r: 1, xl: 1.5, R: 11, X: 3.5}
        let:
          Z: sqrt((r + R)^2 + (xl + X)^2)
          I: V / Z
        prompt: |
          A @{V} V rms source feeds a load through a line, with the impedances shown. What average power does the **load** absorb?
        figures:
          - alt: A @{V} V source, a line impedance of @{r} + j@{xl} Ω and a load of @{R} + j@{X} Ω form one loop.
            circuit: |
              AC 0,1 0,0 @{V} V
              Z 0,0 1.5,0 Line | @{r} + j@{xl} Ω
              Z 1.5,0 1.5,1 Load | @{R} + j@{X} Ω
              wire 0,1 1.5,1
        number:
          answer: I^2 * R
          unit: W
          slips:
            - value: I^2 * (R + r)
              why: That is what the source delivers, including the heat in the line.
            - value: I^2 * R / 2
              why: That includes a factor of one half, which is only for amplitudes. The source is given in rms.
            - value: I^2 * sqrt(R^2 + X^2)
              why: That uses the load's whole impedance. Its reactance absorbs no average power.
        verify: s = circuit([["V",1,0,V], ["Z",1,2,r + xl * 1i], ["Z",2,0,R + X * 1i]]); near(answer, re(s.v[2] * conj(s.i[3])))
        steps:
          - title: Add the impedances in the loop
            text: |
              The line and the load are in series, so resistances add and reactances add.
              $$Z = (@{r + R} + j@{xl + X})\ \Omega$$
          - title: Find the size of the current
            text: |
              Heating does not depend on the current's angle, so the magnitude is enough.
              $$I = \frac{@{V}}{\sqrt{@{r + R}^2 + @{xl + X}^2}} = @{I}\ \text{A}$$
          - title: Use only the load's resistance
            text: |
              The reactance returns its energy every cycle, and the current is already an rms value.
              $$P = @{I}^2 \times @{R} = @{I^2 * R}\ \text{W}$$
        takeaway: The average power in any impedance is its rms current squared times its real part.
      - id: ramp-heating
        title: Heat from a train of ramps
        skill: 2
        kind: chain
        variants:
          - {V: 12, t1: 2, T: 4, R: 8}
          - {V: 18, t1: 3, T: 5, R: 12}
          - {V: 15, t1: 3, T: 4, R: 25}
        let:
          m: V / t1
          A: V^2 * t1 / 3
        prompt: |
          This voltage repeats every @{T} ms, and is applied across a resistor of @{R} Ω. What average power does the resistor absorb?
        figures:
          - alt: In each @{T} ms period, the voltage rises in a straight line from 0 to @{V} V at @{t1} ms, then drops to zero for the rest of the period.
            plot: |
              x 0..@{2 * T} "t (ms)" step=1
              y 0..21 "v (V)" step=3
              line 0,0 @{t1},@{V} @{t1},0 @{T},0 @{T + t1},@{V} @{T + t1},0 @{2 * T},0
        number:
          answer: A / T / R
          unit: W
          slips:
            - value: (V * t1 / (2 * T))^2 / R
              why: That squares the average voltage. Power needs the average of the square.
            - value: V^2 / 2 * t1 / T / R
              why: That takes the mean square during a ramp as half of the peak squared, as for a sinusoid. For a ramp it is a third.
            - value: V^2 / 3 / R
              why: That is the power during a ramp. The resistor rests for the remainder of each period.
        verify: near(answer * T, integrate(p(t) = (V * t / t1)^2 / R, 0, t1))
        steps:
          - title: Write the voltage during one ramp
            text: |
              It gains @{V} V in @{t1} ms. With $t$ in milliseconds, $v = @{m}t$, and so $v^2 = @{m^2}t^2$.
          - title: Find the area under the square
            text: |
              An antiderivative of $t^2$ is $t^3/3$, and the rest of the period adds nothing.
              $$\int_0^{@{t1}} @{m^2}t^2\,dt = \frac{@{m^2} \times @{t1}^3}{3} = @{A}$$
          - title: Spread it over the period
            text: |
              That gives the mean square, which is the rms value squared.
              $$V_\text{rms}^2 = \frac{@{A}}{@{T}} = @{A / T}\ \text{V}^2$$
          - title: Divide by the resistance
            text: |
              Power uses the square, so there is no need to take a root.
              $$P = \frac{@{A / T}}{@{R}} = @{A / T / R}\ \text{W}$$
        takeaway: A straight ramp from zero has a mean square of one third of its peak squared.
  - id: power-factor
    title: The Power Triangle
    cards:
      - title: Three kinds of power
        text: |
          With rms values, the **apparent power** is $S = VI$, in volt-amperes (VA). It is the hypotenuse of a right triangle. The legs are the **real power** $P$ in watts, which does work, and the **reactive power** $Q$ in var, which only moves back and forth.
          $$P = S\cos\theta \qquad Q = S\sin\theta$$
          The angle $\theta$ is also the angle of the load's impedance. The **power factor** is $P/S = \cos\theta$. For this load it is $12/13 \approx 0.923$.
        figures:
          - alt: A right triangle has a base P of 12 kW, a height Q of 5 kvar and a hypotenuse S of 13 kVA. The angle θ lies between P and S.
            diagram: |
              polygon 0,0 12,0 12,5 "P = 12 kW" "Q = 5 kvar" "S = 13 kVA" fill
              angle 12,0 0,0 12,5 "θ"
              height 130
      - title: Lagging, leading and adding loads
        text: |
          An inductive load's current lags its voltage. It has a **lagging** power factor and a positive $Q$. A capacitive load has a **leading** power factor and a negative $Q$.

          For several loads, real powers add, and reactive powers add with their signs. Apparent powers and power factors do not add, so build the total triangle from its legs.
          $$S = \sqrt{P^2 + Q^2}$$
      - title: Correcting the power factor
        text: |
          A capacitor in **parallel** with a lagging load supplies some of its reactive power. The real power stays the same, but the supply's current falls. Since $Q = P\tan\theta$, the capacitor must supply
          $$Q_C = P(\tan\theta_1 - \tan\theta_2)$$
          With an rms voltage $V$ across it, a capacitor supplies $Q_C = \omega CV^2$. To supply 1000 var at 200 V and 60 Hz takes
          $$C = \frac{1000}{377 \times 200^2}\ \text{F} \approx 66.3\ \mu\text{F}$$
    problems:
      - id: loads-and-triangles
        title: Four loads and their power factors
        skill: 3
        prompt: |
          Match each load to its power factor. A positive $Q$ is reactive power absorbed.
        match:
          - left: $Z = (3 + j4)\ \Omega$
            right: 0.6 lagging
            why: The resistance is 3 Ω out of a magnitude of 5 Ω, and a positive reactance is inductive.
          - left: $Z = (12 - j9)\ \Omega$
            right: 0.8 leading
            why: The resistance is 12 Ω out of a magnitude of 15 Ω, and a negative reactance is capacitive.
          - left: $P = 8$ kW, $Q = 6$ kvar
            right: 0.8 lagging
            why: The real power is 8 kW out of 10 kVA, and absorbing reactive power means that the current lags.
          - left: $P = 15$ kW, $Q = -20$ kvar
            right: 0.6 leading
            why: The real power is 15 kW out of 25 kVA, and supplying reactive power means that the current leads.
        steps:
          - title: Treat each load as a right triangle
            text: |
              Since $P = I^2R$ and $Q = I^2X$, a load's impedance and its powers form triangles of the same shape. The power factor is the base over the hypotenuse.
          - title: Divide each base by its hypotenuse
            text: |
              The sign of the upright side makes no difference to this ratio.
              $$\begin{aligned} 3/\sqrt{3^2 + 4^2} &= 0.6 \\ 12/\sqrt{12^2 + 9^2} &= 0.8 \\ 8/\sqrt{8^2 + 6^2} &= 0.8 \\ 15/\sqrt{15^2 + 20^2} &= 0.6 \end{aligned}$$
          - title: Let the sign decide between lagging and leading
            text: |
              The loads with $+j4$ Ω and $+6$ kvar are inductive, so they lag. Those with $-j9$ Ω and $-20$ kvar are capacitive, so they lead.
        takeaway: A power factor is incomplete without the word lagging or leading, which carries the sign of the reactive power.
      - id: reactive-from-meters
        title: Reactive power from three meters
        skill: 3
        variants:
          - {V: 120, I: 5, P: 480}
          - {V: 250, I: 10, P: 2400}
          - {V: 200, I: 8.5, P: 1500}
        let:
          S: V * I
          Q: sqrt(S^2 - P^2)
        prompt: |
          Meters on a single-phase induction motor read @{V} V rms, @{I} A rms and @{P} W. The waveforms are sinusoidal. How much reactive power does the motor absorb?
        number:
          answer: Q
          unit: var
          slips:
            - value: S - P
              why: That subtracts the watts from the volt-amperes directly. They are sides of a right triangle, so their squares subtract.
            - value: S
              why: That is the apparent power, which includes the real power as well.
        verify: near(answer, im(V * conj(polar(I, -acosd(P / (V * I))))))
        steps:
          - title: Combine the voltmeter and ammeter readings
            text: |
              Neither meter senses phase, so their product is the apparent power.
              $$S = @{V} \times @{I} = @{S}\ \text{VA}$$
          - title: Place the wattmeter reading on the triangle
            text: |
              The @{P} W is the base, under a hypotenuse of @{S} VA. The reactive power is the upright side, and is positive because the motor is inductive.
          - title: Solve for the missing side
            text: |
              Rearranging $S^2 = P^2 + Q^2$ gives
              $$Q = \sqrt{@{S}^2 - @{P}^2} = @{Q}\ \text{var}$$
        takeaway: Volts times amperes gives the hypotenuse of the power triangle, and a wattmeter gives its base.
      - id: combined-power-factor
        title: Power factor of two loads together
        skill: 3
        kind: chain
        variants:
          - {P1: 30, f1: 0.6, S2: 20, f2: 0.8}
          - {P1: 48, f1: 0.8, S2: 25, f2: 0.96}
          - {P1: 60, f1: 0.6, S2: 15, f2: 0.8}
        let:
          S1: P1 / f1
          Q1: sqrt(S1^2 - P1^2)
          P2: S2 * f2
          Q2: sqrt(S2^2 - P2^2)
          P: P1 + P2
          Q: Q1 - Q2
        prompt: |
          One supply feeds two loads. Load A absorbs @{P1} kW at a power factor of @{f1} lagging. Load B draws @{S2} kVA at @{f2} leading. What is their combined power factor?
        number:
          answer: P / sqrt(P^2 + Q^2)
          decimals: 3
          slips:
            - value: P / (S1 + S2)
              why: That adds the apparent powers, though the two currents are not in phase.
            - value: (f1 + f2) / 2
              why: That averages the power factors, which ignores both the loads' sizes and the reactive power that cancels.
        verify: near(answer, cos(arg(polar(P1 / f1, -acosd(f1)) + polar(S2, acosd(f2)))))
        steps:
          - title: Complete the triangle for the lagging load
            text: |
              Load A is given in kilowatts, so its hypotenuse is $@{P1}/@{f1} = @{S1}$ kVA.
              $$Q_A = \sqrt{@{S1}^2 - @{P1}^2} = @{Q1}\ \text{kvar}$$
          - title: Complete the triangle for the leading load
            text: |
              Load B is given in kilovolt-amperes, so its base is $@{S2} \times @{f2} = @{P2}$ kW. Leading makes its reactive power negative.
              $$Q_B = -\sqrt{@{S2}^2 - @{P2}^2} = -@{Q2}\ \text{kvar}$$
          - title: Add like to like
            text: |
              Load B supplies some of the reactive power that A absorbs.
              $$\begin{aligned} P &= @{P1} + @{P2} = @{P}\ \text{kW} \\ Q &= @{Q1} - @{Q2} = @{Q}\ \text{kvar} \end{aligned}$$
          - title: Take the ratio in the total triangle
            text: |
              The net $Q$ is positive, so this power factor is lagging.
              $$\frac{@{P}}{\sqrt{@{P}^2 + @{Q}^2}} \approx @{fix(P / sqrt(P^2 + Q^2), 3)}$$
        takeaway: Combine loads by adding watts to watts and vars to vars, and only then find the power factor.
      - id: correction-capacitor
        title: Sizing a correction capacitor
        skill: 4
        kind: chain
        variants:
          - {P: 6, V: 240, f: 60, f1: 0.7, f2: 0.95}
          - {P: 25, V: 480, f: 60, f1: 0.75, f2: 0.9}
          - {P: 3, V: 230, f: 50, f1: 0.65, f2: 0.92}
        let:
          Q1: 1000 * P * tan(acos(f1))
          Q2: 1000 * P * tan(acos(f2))
          Qc: round(Q1) - round(Q2)
          K: 2 * pi * f * V^2 / 1e6
        prompt: |
          A single-phase load takes @{P} kW at a power factor of @{f1} lagging from a @{V} V rms, @{f} Hz supply. What capacitance across it raises the power factor to @{f2} lagging?
        figures:
          - alt: A @{V} V source feeds a @{P} kW load, with a capacitor C in parallel.
            circuit: |
              AC 0,1 0,0 @{V} V
              wire 0,0 2,0
              C 1,0 1,1 C [right]
              Z 2,0 2,1 Load | @{P} kW
              wire 0,1 2,1
        number:
          answer: (Q1 - Q2) / K
          significant: 3
          unit: μF
          slips:
            - value: Q1 / K
              why: That cancels all the reactive power, which corrects to 1, not to @{f2}.
            - value: (Q1 - Q2) / K * 2 * pi
              why: That divides by the frequency in hertz. The formula needs $\omega = 2\pi f$.
        verify: near(arg(polar(1000 * P / (V * f1), -acosd(f1)) + 2i * pi * f * answer / 1e6 * V), -acos(f2))
        steps:
          - title: Find the reactive power now
            text: |
              The load's angle is $\arccos(@{f1}) \approx @{fix(acosd(f1), 2)}^\circ$, whose tangent is @{fix(tan(acos(f1)), 5)}, and $Q = P\tan\theta$.
              $$@{1000 * P} \times @{fix(tan(acos(f1)), 5)} \approx @{round(Q1)}\ \text{var}$$
          - title: Find the reactive power that may remain
            text: |
              The capacitor leaves $P$ alone. The new angle is $\arccos(@{f2}) \approx @{fix(acosd(f2), 2)}^\circ$, whose tangent is @{fix(tan(acos(f2)), 5)}.
              $$@{1000 * P} \times @{fix(tan(acos(f2)), 5)} \approx @{round(Q2)}\ \text{var}$$
          - title: Size the capacitor for the difference
            text: |
              It must supply $@{round(Q1)} - @{round(Q2)} = @{Qc}$ var, and $Q_C = \omega CV^2$.
              $$\begin{aligned} C &= \frac{@{Qc}}{2\pi \times @{f} \times @{V}^2}\ \text{F} \\ &\approx @{sig((Q1 - Q2) / K, 3)}\ \mu\text{F} \end{aligned}$$
        takeaway: A correction capacitor supplies the difference between the old and the new reactive power, at unchanged real power.
      - id: bank-for-current-limit
        title: Bringing a feeder within its rating
        skill: 4
        kind: chain
        variants:
          - {V: 250, I1: 80, f1: 0.6, I2: 52}
          - {V: 480, I1: 100, f1: 0.6, I2: 75}
          - {V: 200, I1: 150, f1: 0.8, I2: 125}
        let:
          S1: V * I1 / 1000
          P: S1 * f1
          Q1: sqrt(S1^2 - P^2)
          S2: V * I2 / 1000
          Q2: sqrt(S2^2 - P^2)
        prompt: |
          A single-phase workshop load draws @{I1} A at @{V} V, both rms, with a power factor of @{f1} lagging. Its feeder is rated for only @{I2} A. What is the smallest capacitor bank, connected across the load, that brings the feeder's current down to that rating?
        choice:
          show: '@{fix(it, 1)} kvar'
          right: {value: Q1 - Q2}
          wrong:
            - value: S1 - S2
              why: That is the drop in apparent power. A capacitor shortens the upright side, and the hypotenuse shrinks by less than that side does.
            - value: Q1
              why: That cancels all the reactive power, which is more than the rating calls for.
            - value: Q2
              why: That is the reactive power that the feeder can still carry, not the part to be removed.
        verify: near(abs(polar(I1, -acosd(f1)) + 1000i * answer / V), I2)
        steps:
          - title: Draw up the load's own triangle
            text: |
              It takes @{V} V times @{I1} A, or @{S1} kVA, of which $@{S1} \times @{f1} = @{P}$ kW is real.
              $$Q_1 = \sqrt{@{S1}^2 - @{P}^2} = @{Q1}\ \text{kvar}$$
          - title: See how much reactive power the feeder has room for
            text: |
              At @{I2} A it carries @{S2} kVA, and it must still deliver all @{P} kW.
              $$\begin{aligned} Q_2 &= \sqrt{@{S2}^2 - @{P}^2} \\ &= @{Q2}\ \text{kvar} \end{aligned}$$
          - title: Supply the rest from the capacitors
            text: |
              Reactive power made beside the load never passes through the feeder.
              $$Q_C = @{Q1} - @{Q2} = @{Q1 - Q2}\ \text{kvar}$$
        takeaway: A current rating limits apparent power, so removing reactive power lets the same feeder deliver more watts.
  - id: three-phase
    title: Balanced Three-Phase
    cards:
      - title: The wye connection
        text: |
          A balanced supply has three equal voltages, 120° apart. In the **abc sequence**, b lags a and c lags b. **Line** values are measured on the three wires, and **phase** values on one of the load's three impedances.

          In a wye, each impedance carries a line current, but has only the line-to-neutral voltage. The line-to-line voltage is a difference of two of those.
          $$V_L = \sqrt3\,V_\text{ph} \qquad I_L = I_\text{ph}$$
          In the abc sequence, $\mathbf{V}_{ab}$ leads $\mathbf{V}_{an}$ by 30°.
        figures:
          - alt: Three equal impedances run from lines a, b and c to a common neutral point n.
            circuit: |
              Z 0,0 1,0.625 Z [below-left]
              Z 2,0 1,0.625 Z
              Z 1,0.625 1,1.625 Z
              terminal 0,0 a
              terminal 2,0 b
              terminal 1,1.625 c
              label 1,0.625 n [above]
      - title: The delta connection
        text: |
          In a delta, each impedance joins two lines, so it has the full line voltage. Each line feeds two impedances, whose currents are out of phase.
          $$V_L = V_\text{ph} \qquad I_L = \sqrt3\,I_\text{ph}$$
          A balanced delta of $Z$ acts like a wye of $Z/3$. After that swap, you can solve **one phase** as a single loop driven by the line-to-neutral voltage, with any line impedance in series.
        figures:
          - alt: Three equal impedances form a triangle whose corners are lines a, b and c.
            circuit: |
              Z 0,0 1.5,0 Z
              Z 0,0 0.75,1.25 Z [below-left]
              Z 1.5,0 0.75,1.25 Z
              terminal 0,0 a
              terminal 1.5,0 b
              terminal 0.75,1.25 c [below]
      - title: Total power
        text: |
          The three phases absorb equal power, so the total is $3V_\text{ph}I_\text{ph}\cos\theta$. In line values, for either connection,
          $$P = \sqrt3\,V_L I_L\cos\theta$$
          The angle $\theta$ is that of the load's impedance. A supply's quoted voltage is normally rms and line to line.

          A load that draws 10 A from a 400 V supply at a power factor of 0.9 absorbs
          $$\sqrt3 \times 400 \times 10 \times 0.9 \approx 6235\ \text{W}$$
    problems:
      - id: delta-line-current
        title: Line current of a delta load
        skill: 5
        variants:
          - {V: 240, R: 16, X: 12}
          - {V: 480, R: 24, X: 18}
          - {V: 208, R: 24, X: 10}
        let:
          Z: sqrt(R^2 + X^2)
          Ip: V / Z
        prompt: |
          Each impedance in this load is $Z = (@{R} + j@{X})\ \Omega$. The balanced three-phase supply is @{V} V rms, line to line. What rms current flows in each supply line?
        figures:
          - alt: Three equal impedances Z form a triangle whose corners are the supply lines a, b and c.
            circuit: |
              Z 0,0 1.5,0 Z
              Z 0,0 0.75,1.25 Z [below-left]
              Z 1.5,0 0.75,1.25 Z
              terminal 0,0 a
              terminal 1.5,0 b
              terminal 0.75,1.25 c [below]
        number:
          answer: sqrt(3) * Ip
          significant: 3
          unit: A
          slips:
            - value: Ip
              why: That is the current in one impedance. Each line feeds two of them.
            - value: 2 * Ip
              why: That adds the two currents at a corner as if they were in phase.
            - value: Ip / sqrt(3)
              why: That treats the load as a wye. In a delta, each impedance has the full line voltage.
        verify: near(answer, abs(circuit([["V",1,0,V], ["V",0,2,polar(V, -120)], ["Z",1,0,R + X * 1i], ["Z",0,2,R + X * 1i], ["Z",2,1,R + X * 1i]]).i[1]))
        steps:
          - title: Find the voltage across one impedance
            text: |
              The load is a delta. Each impedance joins two lines directly, so it has the full @{V} V.
          - title: Find the current in that impedance
            text: |
              Divide by the magnitude of $Z$.
              $$I_\text{ph} = \frac{@{V}}{\sqrt{@{R}^2 + @{X}^2}} = @{Ip}\ \text{A}$$
          - title: Combine the two currents at a corner
            text: |
              A line carries the difference of two equal phasors 120° apart, which is $\sqrt3$ times either one.
              $$I_L = \sqrt3 \times @{Ip} \approx @{sig(sqrt(3) * Ip, 3)}\ \text{A}$$
        takeaway: The factor of root three goes with the currents in a delta, and with the voltages in a wye.
      - id: line-voltage-phasor
        title: A line voltage from a phase voltage
        skill: 5
        variants:
          - {V: 120, p: 10}
          - {V: 277, p: 40}
          - {V: 230, p: 25}
        let:
          VL: sqrt(3) * V
        prompt: |
          A balanced wye source has the abc sequence, and $\mathbf{V}_{an} = @{V}\angle{@{p}^\circ}$ V. What is the line voltage $\mathbf{V}_{bc}$?
        choice:
          show: '$@{fix(it[1], 0)}\angle{@{it[2]}^\circ}$ V'
          right: {value: '[VL, p - 90]'}
          wrong:
            - value: '[VL, p - 120]'
              why: That keeps the angle of $\mathbf{V}_{bn}$. The line voltage is also turned by 30°.
            - value: '[VL, p - 150]'
              why: That turns the 30° the wrong way. In the abc sequence, the line voltage leads.
            - value: '[VL, p + 150]'
              why: That is $\mathbf{V}_{ca}$, from putting b ahead of a. Phase b lags by 120°.
        verify: near(polar(answer[1], answer[2]), polar(V, p - 120) - polar(V, p - 240))
        steps:
          - title: Move from phase a to phase b
            text: |
              In the abc sequence, b has the same size as a and lags it by 120°.
              $$\mathbf{V}_{bn} = @{V}\angle{@{p - 120}^\circ}\ \text{V}$$
          - title: Relate the line voltage to that phase
            text: |
              By KVL, $\mathbf{V}_{bc} = \mathbf{V}_{bn} - \mathbf{V}_{cn}$, and c lags b by another 120°. So $\mathbf{V}_{bn}$ is multiplied by
              $$1 - 1\angle{-120^\circ} = \sqrt3\angle{30^\circ}$$
          - title: Scale the magnitude and turn the angle
            text: |
              The magnitude is $\sqrt3 \times @{V} \approx @{fix(VL, 0)}$ V, and the angle is
              $$@{p - 120}^\circ + 30^\circ = @{p - 90}^\circ$$
        takeaway: In the abc sequence, a line voltage is root three times the phase voltage with the same first letter, and 30° ahead of it.
      - id: motor-line-current
        title: Current for a three-phase motor
        skill: 6
        kind: chain
        variants:
          - {Po: 18, eff: 90, V: 480, f: 0.85}
          - {Po: 11, eff: 88, V: 400, f: 0.8}
          - {Po: 46, eff: 92, V: 600, f: 0.88}
        let:
          P: Po / eff * 100
          S: P / f
          I: 1000 * S / (sqrt(3) * V)
        prompt: |
          A three-phase motor delivers @{Po} kW to its shaft at @{eff}% efficiency, with a power factor of @{f} lagging. Its balanced supply is @{V} V rms, line to line. What is the rms line current?
        number:
          answer: I
          significant: 3
          unit: A
          slips:
            - value: I * eff / 100
              why: That uses the shaft power. The supply must also cover the motor's losses.
            - value: I * f
              why: That leaves out the power factor. The current depends on the apparent power.
            - value: I / sqrt(3)
              why: That divides by 3 times the line voltage. The 3 goes with phase values, and $\sqrt3$ with line values.
        verify: near(eff / 100 * sum(map([0, 120, 240], p(a) = sqrt(2 / 3) * V * cosd(a) * sqrt(2) * answer * cosd(a - acosd(f)))), 1000 * Po)
        steps:
          - title: Find the electrical power going in
            text: |
              Only @{eff}% of it reaches the shaft.
              $$P = \frac{@{Po}}{@{eff / 100}} = @{P}\ \text{kW}$$
          - title: Find the apparent power
            text: |
              The lines carry the reactive current too, so divide by the power factor.
              $$S = \frac{@{P}}{@{f}} \approx @{sig(S, 4)}\ \text{kVA}$$
          - title: Solve for the line current
            text: |
              Whether the windings form a wye or a delta, $S = \sqrt3\,V_L I_L$.
              $$I_L = \frac{@{commas(1000 * sig(S, 4))}}{\sqrt3 \times @{V}} \approx @{sig(I, 3)}\ \text{A}$$
        takeaway: Go from shaft power to input power to apparent power before finding a motor's current.
      - id: heater-reconnected
        title: Reconnecting a heater
        skill: 6
        kind: chain
        variants:
          - {P: 6, V: 480}
          - {P: 4, V: 400}
          - {P: 9, V: 240}
        let:
          R: V^2 / (1000 * P)
        prompt: |
          Three equal heating resistors, connected in wye, absorb @{P} kW in total from a balanced @{V} V line-to-line supply. They are reconnected in delta on the same supply. What do they absorb now, if their resistance is unchanged?
        choice:
          show: '@{fix(it, 1)} kW'
          right: {value: 3 * P}
          wrong:
            - value: sqrt(3) * P
              why: That scales the power like the voltage. Each resistor's current grows by $\sqrt3$ as well.
            - value: P
              why: The formula $\sqrt3\,V_L I_L$ is the same for both connections, but the line current is not.
            - value: P / 3
              why: That has the change backward. It is the delta that gives each resistor the larger voltage.
        verify: r = 3 * (V / sqrt(3))^2 / P; near(answer, sum(map([0, 120, 240], p(a) = abs(polar(V / sqrt(3), a) - polar(V / sqrt(3), a + 120))^2 / r)))
        steps:
          - title: Find what one resistor has across it in the wye
            text: |
              It runs from a line to the neutral point, so it has $@{V}/\sqrt3$ volts. The three together absorb
              $$P = 3 \times \frac{(@{V}/\sqrt3)^2}{R} = \frac{@{V}^2}{R}$$
          - title: Recover the resistance
            text: |
              That total is known to be @{1000 * P} W.
              $$R = \frac{@{V}^2}{@{1000 * P}} = @{R}\ \Omega$$
          - title: Give each resistor the full line voltage
            text: |
              In delta, each one alone absorbs as much as the whole wye did.
              $$P = 3 \times \frac{@{V}^2}{@{R}}\ \text{W} = @{3 * P}\ \text{kW}$$
        takeaway: The same three impedances draw three times as much power in delta as in wye.
      - id: delta-behind-lines
        title: A delta load at the end of a feeder
        skill: 6
        kind: chain
        variants:
          - {V: 480, r: 1, xl: 2, R: 45, X: 30}
          - {V: 208, r: 0.5, xl: 1, R: 34.5, X: 12}
          - {V: 400, r: 1, xl: 1.5, R: 69, X: 16.5}
        let:
          Vp: V / sqrt(3)
          Z: sqrt((r + R / 3)^2 + (xl + X / 3)^2)
          I: Vp / Z
          P: I^2 * R / 1000
        prompt: |
          A balanced source of @{V} V rms, line to line, feeds a delta load through three lines. Each line has an impedance of $(@{r} + j@{xl})\ \Omega$, and each side of the delta is $(@{R} + j@{X})\ \Omega$. What total average power does the load absorb?
        number:
          answer: P
          significant: 3
          unit: kW
          slips:
            - value: P / 3
              why: That is the power in one phase. The load has three.
            - value: V^2 * R / ((r + R)^2 + (xl + X)^2) / 1000
              why: That puts a side of the delta in series with a line. Only an arm of the equivalent wye, a third as large, is in series.
            - value: 3 * V^2 * R / (R^2 + X^2) / 1000
              why: That gives the load the full @{V} V, ignoring the drop in the lines.
        verify: z = R + X * 1i; w = r + xl * 1i; u = V / sqrt(3); s = circuit([["Z",4,5,z], ["Z",5,6,z], ["Z",6,4,z], ["V",1,0,u], ["V",2,0,polar(u, -120)], ["V",3,0,polar(u, 120)], ["Z",1,4,w], ["Z",2,5,w], ["Z",3,6,w]]); near(1000 * answer, R * (abs(s.i[1])^2 + abs(s.i[2])^2 + abs(s.i[3])^2))
        steps:
          - title: Swap the delta for an equivalent wye
            text: |
              Each line is then in series with one arm of the load.
              $$\frac{@{R} + j@{X}}{3} = (@{R / 3} + j@{X / 3})\ \Omega$$
          - title: Draw one phase as a single loop
            text: |
              Balance keeps the two neutral points at one voltage, so the loop is driven by the line-to-neutral voltage.
              $$V_\text{ph} = \frac{@{V}}{\sqrt3} \approx @{sig(Vp, 4)}\ \text{V}$$
            figures:
              - alt: A source of @{sig(Vp, 4)} V drives the line impedance in series with one wye arm of @{R / 3} + j@{X / 3} Ω.
                circuit: |
                  AC 0,1 0,0 @{sig(Vp, 4)} V
                  Z 0,0 1.25,0 Line | @{r} + j@{xl} Ω
                  Z 1.25,0 1.25,1 Arm | @{R / 3} + j@{X / 3} Ω [orange]
                  wire 0,1 1.25,1
          - title: Find the line current
            text: |
              The line and the arm add to $(@{r + R / 3} + j@{xl + X / 3})\ \Omega$, whose magnitude is @{Z} Ω.
              $$I_L = \frac{@{sig(Vp, 4)}}{@{Z}} \approx @{sig(I, 4)}\ \text{A}$$
          - title: Add the power in the three arms
            text: |
              Use the arm's resistance alone, since the heat in the lines never reaches the load.
              $$\begin{aligned} P &= 3 \times @{sig(I, 4)}^2 \times @{R / 3}\ \text{W} \\ &\approx @{sig(P, 3)}\ \text{kW} \end{aligned}$$
        takeaway: With line impedance, turn a delta into a wye, solve one phase, and triple its power.
