skills:
  - Select a machine for a load's speed, torque and duty
  - Get induction motor slip, torque and losses from the equivalent circuit
  - Find a synchronous machine's internal voltage, power angle and vars
  - Share load between generators by their droop
  - Find the back EMF, speed and torque of a DC machine
  - Compare starting current and torque for full- and reduced-voltage starters
lessons:
  - id: induction-motors
    title: Selecting and Analyzing Induction Motors
    cards:
      - title: Fit the motor to the load
        text: |
          Poles set the synchronous speed, $120f/p$ rpm, and an induction motor runs a little below it. Power follows from torque in lb·ft: $\text{hp} = Tn/5252$.

          NEMA Design B suits fans and pumps. Design C adds starting torque but keeps a low slip. Design D has high slip, so it slows under a shock load and lets a flywheel help. A synchronous motor holds an exact speed and can supply vars.

          For a repeating duty, heating follows the **root mean square** of the load over the cycle.
      - title: Slip divides the air-gap power
        text: |
          The rotor appears in the equivalent circuit as $R_2/s$. The power in that resistance crosses the air gap:
          $$P_{ag} = 3I_2^2\,\frac{R_2}{s}$$
          A share $s$ of it heats the rotor, and $1 - s$ becomes mechanical power, from which friction and windage are taken. Torque is $P_{ag}$ over the **synchronous** speed in rad/s.

          With 50 kW across the gap at 4% slip, the rotor loses 2 kW and converts 48 kW. A four-pole, 60 Hz motor then develops $50000/188.5 \approx 265$ N·m.
      - title: Rotor resistance moves the peak
        text: |
          Current and torque depend on $R_2$ and $s$ only through $R_2/s$. Doubling the rotor resistance therefore doubles the slip for any given torque.

          Torque peaks when $R_2/s$ matches the rest of the series impedance. Neglecting the magnetizing branch,
          $$s_\text{max} = \frac{R_2}{\sqrt{R_1^2 + X^2}}$$
          where $X = X_1 + X_2$. A locked-rotor test measures $R_1 + R_2$ and $X$. It is often run at reduced frequency, so its reactance must be scaled up to the rated frequency.
    problems:
      - id: motor-for-load
        title: Four loads and their motors
        skill: 1
        prompt: |
          Each load is to run directly from a 60 Hz supply. Match it to the most suitable motor.
        match:
          - left: Centrifugal pump that starts lightly loaded
            right: NEMA Design B
            why: Its torque is small at low speed, so the general-purpose design is enough.
          - left: Conveyor that starts full and runs all day
            right: NEMA Design C
            why: It needs high breakaway torque, and then low slip for efficiency.
          - left: Punch press with a flywheel
            right: NEMA Design D
            why: High slip lets the speed dip, so that the flywheel gives up energy at each stroke.
          - left: Slow compressor that must also supply vars
            right: Synchronous
            why: Only a machine with its own field can run at a leading power factor.
        steps:
          - title: Look for a need that no induction motor can meet
            text: |
              An induction motor always absorbs vars. Supplying them takes an overexcited synchronous motor.
          - title: Ask which load wants its speed to give way
            text: |
              A flywheel releases energy only by slowing, so the press needs the high slip of Design D.
          - title: Separate the others by starting torque
            text: |
              Both run steadily and want low slip. The loaded conveyor needs the extra starting torque of Design C, while Design B starts the pump easily.
        takeaway: Choose a motor by what the load needs at starting, under peaks and in steady running.
      - id: hoist-motor-rating
        title: Motor for a hoist
        skill: 1
        kind: chain
        variants:
          - {W: 8000, v: 75, D: 1.5, G: 73, eff: 80}
          - {W: 12000, v: 100, D: 2, G: 110, eff: 82}
          - {W: 15000, v: 60, D: 2, G: 91, eff: 78}
        let:
          n: v / (pi * D) * G
          p: 2 * floor(3600 / n)
          H: W * v / 33000
          sz: '[15, 20, 25, 30, 40, 50, 60]'
          a: min(filter(sz, f(q) = q >= H * 100 / eff))
          b: min(filter(sz, f(q) = q >= H))
        prompt: |
          A hoist lifts @{commas(W)} lb at @{v} ft/min on a single line, wound on a drum @{D} ft in diameter. A 60 Hz induction motor turns the drum through a reduction of @{G}:1, and the mechanism is @{eff}% efficient. Motors come in 15, 20, 25, 30, 40, 50 and 60 hp (1 hp = 33,000 ft·lb/min). Without using a service factor, which motor is the smallest that suits it?
        choice:
          show: '@{it[1]} hp, @{it[2]} poles'
          right: {value: '[a, p]'}
          wrong:
            - value: '[b, p]'
              why: That covers the power at the hook, but not the losses in the mechanism.
            - value: '[a, p + 2]'
              why: That motor's synchronous speed is only @{commas(7200 / (p + 2))} rpm, below the speed needed.
            - value: '[b, p + 2]'
              why: That leaves out the mechanism's losses, and its synchronous speed is also too low.
        verify: 's = 1 - v * G / (pi * D) * answer[2] / 7200; s > 0 and s < 0.05 and answer[1] * 5252 / (v * G / (pi * D)) * G * eff / 100 >= W * D / 2'
        steps:
          - title: Find the speed that the motor must turn
            text: |
              Each turn of the drum winds one circumference of rope.
              $$\frac{@{v}}{\pi \times @{D}} \times @{G} \approx @{commas(n)}\ \text{rpm}$$
          - title: Choose the poles
            text: |
              The synchronous speed must be just above that. With @{p} poles it is $7200/@{p} = @{7200 / p}$ rpm, which leaves a normal slip of @{fix(100 * (1 - n * p / 7200), 1)}%.
          - title: Find the shaft power
            text: |
              The motor supplies the lifting power and the losses.
              $$\frac{@{W} \times @{v}}{33000 \times @{eff / 100}} \approx @{fix(H * 100 / eff, 1)}\ \text{hp}$$
              The next rating up is @{a} hp.
        takeaway: The load's speed picks the number of poles, and its power plus losses picks the rating.
      - id: rms-horsepower
        title: Thermal rating for a repeating duty
        skill: 1
        variants:
          - {P: [120, 60, 25], t: [15, 50, 25], r: 60}
          - {P: [200, 90, 40], t: [10, 60, 30], r: 90}
          - {P: [75, 40, 15], t: [20, 30, 40], r: 45}
        let:
          H: dot(P .^ 2, t)
          T: sum(t) + r / 3
        prompt: |
          A self-ventilated motor repeats this cycle at nearly constant running speed.

          | Load | Time |
          |---|---|
          | @{P[1]} hp | @{t[1]} s |
          | @{P[2]} hp | @{t[2]} s |
          | @{P[3]} hp | @{t[3]} s |
          | Stopped | @{r} s |

          At standstill it cools only one third as well as when running. Neglecting starting losses, the thermally equivalent continuous load is most nearly:
        choice:
          show: '@{fix(it, 0)} hp'
          right: {value: sqrt(H / T)}
          wrong:
            - value: sqrt(H / (sum(t) + r))
              why: That credits the whole stop as cooling time, although the motor's fan has stopped too.
            - value: dot(P, t) / (sum(t) + r)
              why: That is the average power. Heating goes with the square of the load, so the peaks count for more.
            - value: sqrt(H / sum(t))
              why: That gives no credit at all for cooling during the stop.
        verify: near(sumOf(f(j) = (P[j] / answer)^2 * t[j] - t[j], 1, 3), r / 3)
        steps:
          - title: Total the heat of one cycle
            text: |
              Current follows load, so each stage makes heat in proportion to $P^2t$.
              $$\begin{aligned} @{P[1]}^2 \times @{t[1]} &= @{commas(P[1]^2 * t[1])} \\ @{P[2]}^2 \times @{t[2]} &= @{commas(P[2]^2 * t[2])} \\ @{P[3]}^2 \times @{t[3]} &= @{commas(P[3]^2 * t[3])} \end{aligned}$$
          - title: Find the effective cooling time
            text: |
              The @{sum(t)} s of running count in full, and the stop counts for a third.
              $$@{sum(t)} + \frac{@{r}}{3} = @{T}\ \text{s}$$
          - title: Find the steady load that heats as much
            text: |
              Divide the total by that time, and undo the square.
              $$\sqrt{\frac{@{commas(H)}}{@{T}}} \approx @{fix(sqrt(H / T), 0)}\ \text{hp}$$
        takeaway: Rate a motor for a duty cycle by its rms load, discounting the time when its fan is stopped.
      - id: rotor-copper-loss
        title: Rotor heating from shaft data
        skill: 2
        kind: chain
        variants:
          - {hp: 50, n: 1104, fw: 900}
          - {hp: 30, n: 1638, fw: 700}
          - {hp: 75, n: 837, fw: 1400}
        let:
          ns: 3600 / floor(3600 / n)
          s: 1 - n / ns
          Pc: hp * 746 + fw
        prompt: |
          A 60 Hz, high-slip induction motor delivers its rated @{hp} hp at @{commas(n)} rpm. Friction and windage take @{commas(fw)} W, and stray losses are negligible. With 1 hp = 746 W, what is the rotor's copper loss?
        number:
          answer: Pc * s / (1 - s) / 1000
          decimals: 2
          unit: kW
          slips:
            - value: Pc * s / 1000
              why: That takes the slip's share of the mechanical power. The loss is that share of the larger air-gap power.
            - value: hp * 0.746 * s / (1 - s)
              why: That leaves out friction and windage, which the rotor must also supply.
        verify: T = (hp * 746 + fw) / (n * pi / 30); near(n + answer * 1000 / T * 30 / pi, min(filter([900, 1200, 1800, 3600], f(q) = q > n)))
        steps:
          - title: Infer the slip from the nameplate speed
            text: |
              The nearest synchronous speed above it is @{commas(ns)} rpm.
              $$s = \frac{@{ns} - @{n}}{@{ns}} = @{s}$$
          - title: Find the power converted to mechanical form
            text: |
              It covers the shaft load as well as friction and windage.
              $$@{hp} \times 746 + @{fw} = @{commas(Pc)}\ \text{W}$$
          - title: Use the way that slip divides the air-gap power
            text: |
              Rotor loss and converted power stand as $s$ to $1 - s$.
              $$@{Pc / 1000} \times \frac{@{s}}{@{1 - s}} \approx @{fix(Pc * s / (1 - s) / 1000, 2)}\ \text{kW}$$
        takeaway: Rotor copper loss is slip times air-gap power, so a high-slip motor is a hot one.
      - id: wound-rotor-resistor
        title: Slowing a fan with rotor resistance
        skill: 2
        kind: chain
        variants:
          - {p: 6, n1: 1164, n2: 900, R: 0.08}
          - {p: 4, n1: 1746, n2: 1440, R: 0.12}
          - {p: 8, n1: 864, n2: 630, R: 0.05}
        let:
          ns: 7200 / p
          s1: 1 - n1 / ns
          s2: 1 - n2 / ns
          k: (n2 / n1)^2
          Rt: R * s2 / s1 / k
        prompt: |
          A 60 Hz wound-rotor motor with @{p} poles has a wye rotor of @{R} Ω per phase. With its rings shorted, it drives a fan at @{commas(n1)} rpm. The fan's torque goes with the square of speed. Take the motor's torque as proportional to slip divided by rotor-circuit resistance. The external resistance per phase that slows the fan to @{commas(n2)} rpm is most nearly:
        choice:
          show: '@{fix(it, 2)} Ω'
          right: {value: Rt - R}
          wrong:
            - value: R * s2 / s1 - R
              why: That holds the torque constant. A slower fan needs less torque, so it takes more resistance.
            - value: Rt
              why: That is the whole rotor circuit. The winding already provides @{R} Ω of it.
            - value: Rt * n1 / n2 - R
              why: That scales the torque by the cube of speed, which is the law for the fan's power.
        verify: near(root(f(n) = (7200 / p - n) / (7200 / p - n1) * R / (R + answer) - (n / n1)^2, 0, 7200 / p), n2)
        steps:
          - title: Find the slip at each speed
            text: |
              The field turns at @{commas(ns)} rpm, so the slip rises from @{s1} to @{s2}.
          - title: Find how the torque changes
            text: |
              The motor settles where its torque equals the fan's.
              $$\frac{T_2}{T_1} = \left(\frac{@{n2}}{@{n1}}\right)^2 \approx @{fix(k, 4)}$$
          - title: Solve for the whole rotor circuit
            text: |
              Since $T \propto s/R$, the resistance is proportional to $s/T$.
              $$R = \frac{@{R} \times @{s2}}{@{s1} \times @{fix(k, 4)}} \approx @{fix(Rt, 3)}\ \Omega$$
          - title: Subtract the winding
            text: |
              Only the remainder goes outside the rings.
              $$@{fix(Rt, 3)} - @{R} \approx @{fix(Rt - R, 2)}\ \Omega$$
        takeaway: On the working part of the curve, rotor resistance is proportional to slip divided by torque.
      - id: equivalent-circuit-torque
        title: Torque from the equivalent circuit
        skill: 2
        kind: chain
        variants:
          - {p: 4, n: 1710, R1: 0.3, X: 1.4, R2: 0.25, Xm: 30}
          - {p: 6, n: 1128, R1: 0.2, X: 1.1, R2: 0.24, Xm: 22}
          - {p: 8, n: 855, R1: 0.12, X: 0.7, R2: 0.11, Xm: 12}
        let:
          ns: 7200 / p
          s: 1 - n / ns
          r: R2 / s
          I: 460 / sqrt(3) / hypot(R1 + r, X)
          P: 3 * I^2 * r
          w: ns * pi / 30
        prompt: |
          The figure shows one phase of a 460 V, 60 Hz, wye-connected induction motor with @{p} poles, where $R_2 = @{R2}$ Ω. At @{commas(n)} rpm, its electromagnetic torque is most nearly:
        figures:
          - alt: A magnetizing reactance of @{Xm} ohms is across the terminals. It is in parallel with a series branch of @{R1} ohms resistance, @{X} ohms reactance and R2 over s.
            circuit: |
              terminal 0,0
              terminal 0,1
              wire 0,0 0.5,0
              L 0.5,0 0.5,1 j@{Xm} Ω [right]
              R 0.5,0 1.5,0 @{R1} Ω
              L 1.5,0 2.5,0 j@{X} Ω
              R 2.5,0 2.5,1 R_{2}/s
              wire 0,1 2.5,1
        choice:
          show: '@{commas(sig(it, 3))} N·m'
          right: {value: P / w}
          wrong:
            - value: P / w / (1 - s)
              why: That divides the air-gap power by the rotor's speed. It goes with the synchronous speed.
            - value: P / w * (1 - s)
              why: That divides the converted power by the synchronous speed. It goes with the rotor's speed.
            - value: 3 * P / w
              why: That applies 460 V to one phase of the wye, in place of 266 V.
        verify: sl = 1 - n * p / 7200; c = circuit([["V",1,0,460/sqrt(3)], ["Z",1,0,1i*Xm], ["Z",1,2,R1+R2+1i*X], ["R",2,0,R2*(1-sl)/sl]]); near(answer * n * pi / 30, 3 * re(c.v[2] * conj(c.i[4])))
        steps:
          - title: Find the rotor's apparent resistance
            text: |
              The synchronous speed is @{commas(ns)} rpm, so the slip is @{s}.
              $$\frac{R_2}{s} = \frac{@{R2}}{@{s}} = @{r}\ \Omega$$
          - title: Find the rotor current
            text: |
              The series branch has the whole phase voltage across it, so the magnetizing branch does not affect it.
              $$I_2 = \frac{265.6}{\sqrt{@{R1 + r}^2 + @{X}^2}} \approx @{fix(I, 2)}\ \text{A}$$
          - title: Find the power crossing the air gap
            text: |
              It is the power in $R_2/s$, for three phases.
              $$3(@{fix(I, 2)})^2(@{r}) \approx @{commas(sig(P, 4))}\ \text{W}$$
          - title: Divide by the speed of the field
            text: |
              The field delivers that power while turning at @{fix(w, 2)} rad/s.
              $$T = \frac{@{commas(sig(P, 4))}}{@{fix(w, 2)}} \approx @{sig(P / w, 3)}\ \text{N}\cdot\text{m}$$
        takeaway: Torque is air-gap power over synchronous speed, or converted power over rotor speed.
      - id: breakdown-speed-from-tests
        title: Speed at breakdown from test data
        skill: 2
        kind: chain
        variants:
          - {p: 4, Rdc: 0.24, V: 36, I: 60, P: 2.7}
          - {p: 6, Rdc: 0.5, V: 44, I: 34, P: 1.9}
          - {p: 4, Rdc: 0.1, V: 32, I: 120, P: 4.1}
        let:
          ns: 7200 / p
          R1: Rdc / 2
          R: P * 1000 / (3 * I^2)
          Z: V / sqrt(3) / I
          Xt: sqrt(Z^2 - R^2)
          s: (R - R1) / hypot(R1, 4 * Xt)
        prompt: |
          A wye-connected, 60 Hz, @{p}-pole induction motor measures @{Rdc} Ω DC between two terminals. A locked-rotor test at **15 Hz** takes @{V} V line to line, @{I} A and @{P} kW in total. Neglect the magnetizing branch and skin effect. On a 60 Hz supply, the speed at which the torque is greatest is most nearly:
        choice:
          show: '@{commas(sig(it, 3))} rpm'
          right: {value: ns * (1 - s)}
          wrong:
            - value: ns * (1 - (R - R1) / hypot(R1, Xt))
              why: That uses the reactance measured at 15 Hz. At 60 Hz it is four times as large.
            - value: ns * (1 - R / hypot(R1, 4 * Xt))
              why: That takes the whole locked-rotor resistance as the rotor's, although it includes the stator's.
            - value: ns * s
              why: That is the slip speed at breakdown, which must be subtracted from the synchronous speed.
        verify: z = polar(V / sqrt(3) / I, acosd(P * 1000 / (sqrt(3) * V * I))); r = re(z) - Rdc / 2; near(1 - answer * p / 7200, argmax(f(q) = r / q / abs(Rdc / 2 + r / q + 4i * im(z))^2, 0.01, 1), 1e-3)
        steps:
          - title: Separate the two resistances
            text: |
              The DC test passes through two phases, so $R_1 = @{R1}$ Ω. The locked-rotor power gives stator and rotor together.
              $$\frac{@{P * 1000}}{3 \times @{I}^2} \approx @{fix(R, 4)}\ \Omega$$
              That leaves $R_2 \approx @{fix(R - R1, 4)}$ Ω.
          - title: Find the leakage reactance at rated frequency
            text: |
              $$Z = \frac{@{V}}{\sqrt3 \times @{I}} \approx @{fix(Z, 4)}\ \Omega$$
              Its reactive part is for 15 Hz, so multiply by 4.
              $$4\sqrt{@{fix(Z, 4)}^2 - @{fix(R, 4)}^2} \approx @{fix(4 * Xt, 3)}\ \Omega$$
          - title: Find the slip of greatest air-gap power
            text: |
              That comes when $R_2/s$ equals the magnitude of the rest of the circuit.
              $$s = \frac{@{fix(R - R1, 4)}}{\sqrt{@{R1}^2 + @{fix(4 * Xt, 3)}^2}} \approx @{fix(s, 3)}$$
          - title: Convert slip to speed
            text: |
              The field turns at @{commas(ns)} rpm.
              $$@{ns}(1 - @{fix(s, 3)}) \approx @{commas(sig(ns * (1 - s), 3))}\ \text{rpm}$$
        takeaway: Scale a reduced-frequency test's reactance to the rated frequency, but leave its resistance alone.
  - id: synchronous-machines
    title: Synchronous Machines and Load Sharing
    cards:
      - title: A voltage behind a reactance
        text: |
          Per phase, a round-rotor generator obeys $\mathbf E = \mathbf V + jX_s\mathbf I$. For a motor, whose current flows inward, $\mathbf E = \mathbf V - jX_s\mathbf I$. The angle between $\mathbf E$ and $\mathbf V$ is the power angle $\delta$. In per unit, a generator delivers
          $$P = \frac{EV}{X_s}\sin\delta$$
          $$Q = \frac{V(E\cos\delta - V)}{X_s}$$
          On a stiff bus, the turbine sets $P$ and the field sets $E$. With $V = 1$, $X_s = 1$, $E = 1.6$ and $\delta = 30^\circ$, the output is 0.8 pu of real and 0.386 pu of reactive power.
      - title: Salient poles have two reactances
        text: |
          A salient rotor has a larger reactance $X_d$ along its poles than $X_q$ between them. To find the internal voltage, first locate the rotor with
          $$\mathbf E_q = \mathbf V + jX_q\mathbf I$$
          whose angle is $\delta$. A current lagging $\mathbf V$ by $\theta$ then has a direct-axis part $I_d = I\sin(\delta + \theta)$. That part meets the extra reactance, so
          $$E = |\mathbf E_q| + (X_d - X_q)I_d$$
      - title: Droop shares the load
        text: |
          A governor with 5% droop lets the frequency fall by 5% of 60 Hz, or 3 Hz, from no load to full load. Its **stiffness** is its rating divided by that fall, in MW per hertz.

          Paralleled units have one frequency, so they share any change of load in proportion to stiffness, until one reaches its limit. Units of 2 MW/Hz and 3 MW/Hz meet an extra 1 MW with a fall of
          $$\frac{1}{2 + 3} = 0.2\ \text{Hz}$$
          Raising a unit's no-load setting lifts its whole line, which moves load onto it.
    problems:
      - id: control-change-on-grid
        title: Adjusting a generator on a stiff bus
        skill: 3
        variants:
          - {act: raises the field current and leaves the turbine alone, dE: 0.05, dP: 0, key: a}
          - {act: raises the turbine power and leaves the field current alone, dE: 0, dP: 0.05, key: b}
          - {act: lowers the field current and leaves the turbine alone, dE: -0.05, dP: 0, key: b}
        prompt: |
          A round-rotor generator on an infinite bus is delivering both watts and vars, with its voltage regulator in manual. The operator slightly @{act}. What happens to its var output and its power angle?
        choice:
          pick: key
          options:
            - id: a
              text: Vars rise and the angle shrinks
              why: That follows from more field at the same power, or from less power at the same field.
            - id: b
              text: Vars fall and the angle grows
              why: That follows from less field at the same power, or from more power at the same field.
            - id: c
              text: Vars rise and the angle grows
              why: With either the power or the field fixed, a larger angle shortens $E\cos\delta$, so the vars cannot rise.
            - id: d
              text: Vars fall and the angle shrinks
              why: With either the power or the field fixed, a smaller angle lengthens $E\cos\delta$, so the vars cannot fall.
        verify: 'd0 = asin(0.8 / 1.6); d1 = asin((0.8 + dP) / (1.6 + dE)); up = (1.6 + dE) * cos(d1) > 1.6 * cos(d0); answer == (d1 > d0 ? (up ? "c" : "b") : (up ? "a" : "d"))'
        steps:
          - title: Decide what stays fixed
            text: |
              The bus fixes $V$. @{dP == 0 ? "The turbine fixes the real power, and so the part of the internal voltage that is at right angles to the bus voltage." : "The field current fixes the size of the internal voltage, so its tip can only move along a circle."}
          - title: Follow the power angle
            text: |
              Real power is proportional to $E\sin\delta$. @{dP > 0 ? "More power from the same internal voltage needs a larger angle." : dE > 0 ? "A larger internal voltage carries the same power at a smaller angle." : "A smaller internal voltage needs a larger angle to carry the same power."}
          - title: Follow the vars
            text: |
              They depend on how far $E\cos\delta$ exceeds $V$. That component @{key == "a" ? "lengthens, so the vars rise" : "shortens, so the vars fall"}.
        takeaway: On a stiff bus, the part of E across V sets the watts, and the part along V sets the vars.
      - id: droop-share
        title: Load on one of two generators
        skill: 4
        variants:
          - {A: 6, da: 4, fa: 61.8, B: 9, db: 5, fb: 61.2, L: 9.2}
          - {A: 12, da: 5, fa: 62.0, B: 9, db: 3, fb: 61.0, L: 14.8}
          - {A: 3.6, da: 3, fa: 61.0, B: 4.5, db: 5, fb: 62.0, L: 5.7}
        let:
          ka: A / (0.6 * da)
          kb: B / (0.6 * db)
          f: (ka * fa + kb * fb - L) / (ka + kb)
        prompt: |
          Two generators alone supply @{L} MW. Droop is given as a percentage of 60 Hz, from no load to each unit's own rating.

          | Unit | Rating | Droop | No-load setting |
          |---|---|---|---|
          | 1 | @{A} MW | @{da}% | @{fa} Hz |
          | 2 | @{B} MW | @{db}% | @{fb} Hz |

          The output of unit 1 is most nearly:
        choice:
          show: '@{fix(it, 2)} MW'
          right: {value: ka * (fa - f)}
          wrong:
            - value: L * A / (A + B)
              why: That shares by rating, which needs equal droops and equal no-load settings.
            - value: L * ka / (ka + kb)
              why: That shares by stiffness alone, ignoring the different no-load settings.
            - value: ka * (fa - 60)
              why: That assumes exactly 60 Hz, at which the two outputs would not add up to the load.
        verify: near(fa - 60 * da / 100 * answer / A, fb - 60 * db / 100 * (L - answer) / B)
        steps:
          - title: Turn each droop into a stiffness
            text: |
              The units fall by @{0.6 * da} Hz and @{0.6 * db} Hz over their full ranges.
              $$k_1 = \frac{@{A}}{@{0.6 * da}} = @{ka}\ \text{MW/Hz}$$
              $$k_2 = \frac{@{B}}{@{0.6 * db}} = @{kb}\ \text{MW/Hz}$$
          - title: Find the frequency at which they meet the load
            text: |
              Each gives its stiffness times its fall from the no-load setting.
              $$@{ka}(@{fa} - f) + @{kb}(@{fb} - f) = @{L}$$
              $$f = \frac{@{ka * fa + kb * fb} - @{L}}{@{ka + kb}} = @{f}\ \text{Hz}$$
          - title: Read unit 1's line at that frequency
            text: |
              $$P_1 = @{ka}(@{fa} - @{f}) = @{fix(ka * (fa - f), 2)}\ \text{MW}$$
              Unit 2 carries the other @{kb * (fb - f)} MW, and both are within their ratings.
        takeaway: Paralleled generators share one frequency, so solve for it and then read each droop line.
      - id: restore-frequency
        title: Governor setting to transfer load
        skill: 4
        kind: chain
        variants:
          - {A: 2000, da: 4, B: 3000, db: 5, P1: 1000, P2: 2000, X: 500}
          - {A: 1500, da: 5, B: 1000, db: 3, P1: 600, P2: 800, X: 400}
          - {A: 4000, da: 3, B: 2500, db: 4, P1: 1800, P2: 2000, X: 1000}
        let:
          a: 0.6 * da * X / A
          b: 0.6 * db * X / B
        prompt: |
          On an island at 60 Hz, unit 1 (@{commas(A)} kW rating, @{da}% droop) carries @{commas(P1)} kW, and unit 2 (@{commas(B)} kW rating, @{db}% droop) carries @{commas(P2)} kW. The load does not vary with frequency. An operator moves @{commas(X)} kW from unit 2 to unit 1 by adjusting **only** unit 1's governor. By how much must its no-load frequency be raised?
        number:
          answer: a + b
          decimals: 2
          unit: Hz
          slips:
            - value: a
              why: That would do on a grid that held 60 Hz. Here unit 2 sheds load only if the frequency rises.
            - value: b
              why: That is the rise in system frequency. Unit 1 must also move further down its own droop line.
        verify: u = A / (0.6 * da); w = B / (0.6 * db); df = root(g(q) = u * (answer - q) - w * q, 0, 10); near(w * df, X)
        steps:
          - title: Ask what makes unit 2 give up load
            text: |
              Its line has not moved, so the frequency must rise. Its full range spans @{0.6 * db} Hz.
              $$@{0.6 * db} \times \frac{@{X}}{@{B}} = @{b}\ \text{Hz}$$
          - title: Find the extra droop on unit 1
            text: |
              Carrying more, it runs further below its no-load setting. Its range spans @{0.6 * da} Hz.
              $$@{0.6 * da} \times \frac{@{X}}{@{A}} = @{a}\ \text{Hz}$$
          - title: Raise the setting to cover both
            text: |
              The no-load setting is the running frequency plus the droop.
              $$@{b} + @{a} = @{fix(a + b, 2)}\ \text{Hz}$$
        takeaway: On an island, raising one governor shifts load and also raises the frequency.
      - id: frequency-after-trip
        title: Settled frequency after a unit trips
        skill: 4
        kind: chain
        variants:
          - {A: 120, Pa: 110, B: 150, Pb: 80, L: 40}
          - {A: 60, Pa: 54, B: 90, Pb: 45, L: 30}
          - {A: 240, Pa: 225, B: 300, Pb: 180, L: 60}
        let:
          ka: A / 2.4
          kb: B / 3
          H: A - Pa
          df: (L - H) / kb
        prompt: |
          An islanded system is at 60.00 Hz when a generator carrying @{L} MW trips. Two units remain, and neither can exceed its rating.

          | Unit | Rating | Output before | Droop |
          |---|---|---|---|
          | 1 | @{A} MW | @{Pa} MW | 4% |
          | 2 | @{B} MW | @{Pb} MW | 5% |

          The load does not vary with frequency. On governor action alone, the frequency settles at most nearly:
        choice:
          show: '@{fix(it, 2)} Hz'
          right: {value: 60 - df}
          wrong:
            - value: 60 - L / (ka + kb)
              why: That lets unit 1 take its full share, which would carry it past its rating.
            - value: 60 - L / kb
              why: That gives unit 2 the whole deficit, although unit 1 can pick up @{H} MW.
            - value: 60 - H / ka
              why: That is where unit 1 reaches its limit. A deficit remains there, so the frequency keeps falling.
        verify: d = (60 - answer) / 60; near(min(A, Pa + A * d / 0.04) + min(B, Pb + B * d / 0.05), Pa + Pb + L)
        steps:
          - title: Find each unit's response per hertz
            text: |
              Droops of 4% and 5% span 2.4 Hz and 3 Hz, so the units give @{ka} MW/Hz and @{kb} MW/Hz.
          - title: Test the natural share against the headroom
            text: |
              $$@{L} \times \frac{@{ka}}{@{ka} + @{kb}} \approx @{fix(L * ka / (ka + kb), 1)}\ \text{MW}$$
              Unit 1 has only @{H} MW to spare, so it stops at its rating.
          - title: Let the other unit cover the rest
            text: |
              Unit 2's droop alone now sets the frequency.
              $$f = 60 - \frac{@{L} - @{H}}{@{kb}} = @{fix(60 - df, 2)}\ \text{Hz}$$
        takeaway: Droop shares a deficit only among the units that still have headroom.
      - id: motor-pull-out
        title: Pull-out power of an overexcited motor
        skill: 3
        kind: chain
        variants:
          - {V: 4160, P: 1500, pf: 0.8, X: 9}
          - {V: 2300, P: 600, pf: 0.9, X: 8}
          - {V: 6600, P: 3000, pf: 0.85, X: 14}
        let:
          U: V / sqrt(3)
          I: polar(P * 1000 / (3 * U * pf), acosd(pf))
          E: U - 1i * X * I
          k: 3 * U / X / 1000
        prompt: |
          A wye-connected, round-rotor synchronous motor takes @{commas(P)} kW at @{pf} power factor **leading** from a stiff @{commas(V)} V bus. Its synchronous reactance is @{X} Ω per phase, and its losses are negligible. With the field current unchanged, the greatest slowly applied load that it can carry is most nearly:
        choice:
          show: '@{commas(sig(it, 3))} kW'
          right: {value: k * abs(E)}
          wrong:
            - value: k * abs(U + 1i * X * I)
              why: That adds the reactive drop, as for a generator. A motor's current flows inward, so the drop is subtracted.
            - value: k * re(E)
              why: That keeps only the part of $E$ in phase with the bus. At pull-out, its whole magnitude counts.
            - value: k * (U + X * abs(I))
              why: That adds the reactive drop to the bus voltage as a plain number, not as a phasor.
        verify: Ell = answer * 1000 * X / V; d = asin(P / answer); near((Ell * V * cos(d) - V^2) / X / 1000, P * tan(acos(pf)))
        steps:
          - title: Write the armature current as a phasor
            text: |
              The phase voltage is @{fix(U, 0)} V, and the current leads it by @{fix(acosd(pf), 1)}°.
              $$I = \frac{@{commas(P * 1000)}}{3(@{fix(U, 0)})(@{pf})} \approx @{fix(abs(I), 1)}\ \text{A}$$
              $$\mathbf I \approx @{rect(I, "j", 4)}\ \text{A}$$
          - title: Find the internal voltage
            text: |
              For a motor, $\mathbf E = \mathbf V - jX_s\mathbf I$. The leading part of the current adds to the in-phase voltage.
              $$\mathbf E \approx @{rect(E, "j", 4)}\ \text{V}$$
              Its magnitude, @{fix(abs(E), 0)} V, is fixed by the field current.
          - title: Let the power angle reach its limit
            text: |
              The power is $3VE\sin\delta/X_s$, which peaks at 90°. With kilovolts, the result is in megawatts.
              $$\frac{3(@{fix(U / 1000, 3)})(@{fix(abs(E) / 1000, 3)})}{@{X}} \approx @{sig(k * abs(E) / 1000, 3)}\ \text{MW}$$
        takeaway: Find the internal voltage from the operating point, since the field holds it as the load changes.
      - id: vars-after-field-boost
        title: Vars after raising the field current
        skill: 3
        kind: chain
        variants:
          - {S: 100, P: 80, Q: 20, X: 1.5, k: 15}
          - {S: 50, P: 35, Q: 5, X: 1.8, k: 25}
          - {S: 200, P: 150, Q: 30, X: 1.6, k: 20}
        let:
          a: 1 + X * Q / S
          b: X * P / S
          E: hypot(a, b) * (1 + k / 100)
          c: sqrt(E^2 - b^2)
        prompt: |
          A @{S} MVA round-rotor generator with a synchronous reactance of @{X} pu delivers @{P} MW and @{Q} Mvar to an infinite bus at rated voltage. Its field current is raised by @{k}% with the turbine power unchanged. Neglecting saturation and resistance, its new reactive output is most nearly:
        choice:
          show: '@{fix(it, 1)} Mvar'
          right: {value: (c - 1) / X * S}
          wrong:
            - value: Q * (1 + k / 100)
              why: That scales the vars with the field. It is the internal voltage that is proportional to field current.
            - value: (a * (1 + k / 100) - 1) / X * S
              why: That keeps the old power angle, which would raise the real power too.
            - value: (E - 1) / X * S
              why: That sets the power angle to zero, as if the machine carried no real power.
        verify: emf(q) = abs(1 + 1i * X * conj(P + 1i * q) / S); near(emf(answer) / emf(Q), 1 + k / 100)
        steps:
          - title: Find the original internal voltage
            text: |
              With $V = 1$, the per-unit current is $@{P / S} - j@{Q / S}$.
              $$\begin{aligned} \mathbf E &= 1 + j@{X}(@{P / S} - j@{Q / S}) \\ &= @{a} + j@{b} \end{aligned}$$
          - title: Scale its magnitude with the field
            text: |
              Without saturation, the two are proportional.
              $$@{1 + k / 100}\sqrt{@{a}^2 + @{b}^2} \approx @{fix(E, 4)}$$
          - title: Keep the real power the same
            text: |
              That holds $E\sin\delta$ at @{b}, so the whole increase goes into the in-phase part.
              $$\sqrt{@{fix(E, 4)}^2 - @{b}^2} \approx @{fix(c, 4)}$$
          - title: Convert the in-phase surplus to vars
            text: |
              Use $Q = (E\cos\delta - 1)/X_s$ on the machine's base.
              $$\frac{@{fix(c, 4)} - 1}{@{X}} \times @{S} \approx @{fix((c - 1) / X * S, 1)}\ \text{Mvar}$$
        takeaway: When only the field changes, E sin δ stays fixed and the rest of E sets the new vars.
      - id: salient-pole-excitation
        title: Internal voltage of a hydro generator
        skill: 3
        kind: chain
        variants:
          - {Xd: 1.1, Xq: 0.7, I: 1.0, pf: 0.8}
          - {Xd: 1.2, Xq: 0.65, I: 0.9, pf: 0.9}
          - {Xd: 0.95, Xq: 0.6, I: 0.8, pf: 0.85}
        let:
          th: acosd(pf)
          J: polar(I, -th)
          Eq: 1 + 1i * Xq * J
          d: atan2d(im(Eq), re(Eq))
          Id: I * sind(d + th)
          E: abs(Eq) + (Xd - Xq) * Id
        prompt: |
          A salient-pole generator has $X_d = @{Xd}$ pu, $X_q = @{Xq}$ pu and negligible resistance. It delivers @{I} pu current at @{pf} power factor lagging, with 1.0 pu at its terminals. What is its internal (excitation) voltage?
        number:
          answer: E
          decimals: 3
          unit: pu
          slips:
            - value: abs(Eq)
              why: That phasor only locates the rotor. The direct-axis current also drops voltage across $X_d - X_q$.
            - value: abs(1 + 1i * Xd * J)
              why: That treats the rotor as round, with $X_d$ on both axes.
            - value: abs(Eq) + (Xd - Xq) * I
              why: That puts the whole current on the direct axis. Only a component of it lies there.
        verify: a = root(f(q) = answer / Xd * sin(q) + (1 / Xq - 1 / Xd) / 2 * sin(2 * q) - I * pf, 0, 1.2); near(answer / Xd * cos(a) - cos(a)^2 / Xd - sin(a)^2 / Xq, I * sqrt(1 - pf^2))
        steps:
          - title: Locate the quadrature axis
            text: |
              The current is $@{rect(J, "j", 3)}$, and $\mathbf V + jX_q\mathbf I$ points along the internal voltage.
              $$\begin{aligned} \mathbf E_q &\approx @{rect(Eq, "j", 4)} \\ &\approx @{phasor(Eq, 4, 2)} \end{aligned}$$
          - title: Find the direct-axis current
            text: |
              The current lags the terminal voltage by @{fix(th, 2)}°, and so lags that axis by @{fix(d + th, 2)}°.
              $$I_d = @{I}\sin(@{fix(d + th, 2)}^\circ) \approx @{fix(Id, 3)}$$
          - title: Add the drop that the quadrature reactance missed
            text: |
              $I_d$ meets an extra $X_d - X_q = @{Xd - Xq}$, and that drop lies along the same axis.
              $$E = @{fix(abs(Eq), 3)} + @{Xd - Xq}(@{fix(Id, 3)}) \approx @{fix(E, 3)}$$
        takeaway: In a salient-pole machine, the quadrature reactance fixes the angle and the direct-axis reactance completes the magnitude.
  - id: dc-machines-and-starting
    title: DC Machines and Motor Starting
    cards:
      - title: Three relations describe a DC motor
        text: |
          The back EMF follows flux and speed, the torque follows flux and armature current, and the armature circuit links them to the supply:
          $$E = k\phi\,\omega \qquad T = k\phi\,I_a$$
          $$V = E + I_aR_a$$
          The converted power is $EI_a = T\omega$. A shunt field takes its own part of the line current and gives constant flux. In an unsaturated series motor the flux follows $I_a$, so torque goes with $I_a^2$.

          On 240 V, with 50 A in 0.2 Ω, the back EMF is 230 V and 11.5 kW is converted.
      - title: Starting torque follows voltage squared
        text: |
          A stalled induction motor is a fixed impedance. At a fraction $k$ of rated voltage it takes $k$ times its locked-rotor current and gives $k^2$ times its torque.

          | Starter | Line current | Torque |
          |---|---|---|
          | Reactor or solid-state | $k$ | $k^2$ |
          | Autotransformer | $k^2$ | $k^2$ |
          | Wye-delta | 1/3 | 1/3 |

          An autotransformer steps the current down a second time. On its 80% tap, a motor with a 600 A locked-rotor current takes 480 A, and the line supplies 384 A.
      - title: Only surplus torque accelerates
        text: |
          The motor's torque minus the load's is what speeds up the inertia. With $Wk^2$ in lb·ft², the speed change in rpm and the average surplus in lb·ft,
          $$t = \frac{Wk^2\,\Delta n}{308\,T_\text{acc}}$$
          Bringing 200 lb·ft² to 1,540 rpm with a surplus of 100 lb·ft takes 10 s. Reduced voltage cuts the motor's torque but not the load's, so the surplus shrinks faster than the torque does.
    problems:
      - id: shunt-motor-torque
        title: Developed torque of a shunt motor
        skill: 5
        kind: chain
        variants:
          - {V: 240, Rf: 60, Ra: 0.25, I0: 8, n0: 1200, I1: 76}
          - {V: 500, Rf: 100, Ra: 0.3, I0: 11, n0: 1800, I1: 125}
          - {V: 250, Rf: 50, Ra: 0.15, I0: 13, n0: 900, I1: 145}
        let:
          If: V / Rf
          E0: V - (I0 - If) * Ra
          w: n0 * pi / 30
          k: E0 / w
          Ia: I1 - If
        prompt: |
          A @{V} V shunt motor has a @{Rf} Ω field circuit and a @{Ra} Ω armature circuit. Unloaded, it draws @{I0} A from the line and runs at @{commas(n0)} rpm. Neglect armature reaction. When it draws @{I1} A from the line, what torque does it develop?
        number:
          answer: k * Ia
          decimals: 0
          unit: N·m
          slips:
            - value: k * I1
              why: That uses the line current. The field takes @{If} A of it, which never enters the armature.
            - value: (V - Ia * Ra) * Ia / w
              why: That divides the loaded power by the no-load speed, but the motor slows under load.
        verify: a = I1 - V / Rf; n = n0 * (V - a * Ra) / (V - (I0 - V / Rf) * Ra); near(answer * n * pi / 30 + a^2 * Ra + V^2 / Rf, V * I1)
        steps:
          - title: Separate the armature current from the line current
            text: |
              The field always takes $@{V}/@{Rf} = @{If}$ A. The armature has @{I0 - If} A unloaded and @{Ia} A loaded.
          - title: Get the machine constant from the no-load run
            text: |
              The speed is @{fix(w, 2)} rad/s, and $k\phi$ is the back EMF divided by it.
              $$k\phi = \frac{@{V} - @{I0 - If} \times @{Ra}}{@{fix(w, 2)}} \approx @{fix(k, 3)}$$
          - title: Apply it to the loaded armature
            text: |
              The flux is unchanged, and volts per rad/s equal newton-meters per ampere.
              $$T = @{fix(k, 3)} \times @{Ia} \approx @{fix(k * Ia, 0)}\ \text{N}\cdot\text{m}$$
        takeaway: One constant links a DC machine's EMF to its speed and its torque to its armature current.
      - id: wye-delta-torque
        title: Breakaway torque on a wye-delta starter
        skill: 6
        kind: chain
        variants:
          - {hp: 200, n: 1780, LT: 140, V: 428}
          - {hp: 125, n: 1185, LT: 150, V: 414}
          - {hp: 300, n: 3570, LT: 110, V: 420}
        let:
          T: hp * 5252 / n
          L: T * LT / 100
          k: V / 460
        prompt: |
          A @{hp} hp, 460 V, @{commas(n)} rpm motor has a locked-rotor torque of @{LT}% of full-load torque in its normal delta connection. It is started in wye, and the line voltage sags to @{V} V. Its starting torque is most nearly:
        choice:
          show: '@{fix(it, 0)} lb·ft'
          right: {value: L * k^2 / 3}
          wrong:
            - value: L * k^2 / sqrt(3)
              why: The wye connection divides the winding voltage by $\sqrt3$, and torque goes with the square of that.
            - value: L / 3
              why: That allows for the wye connection but not for the sag in the supply.
            - value: L * k / 3
              why: That reduces the torque in simple proportion to the sag, in place of its square.
        verify: near(sqrt(answer * n / 5252 / hp / (LT / 100)) * 460, V / sqrt(3))
        steps:
          - title: Find the locked-rotor torque at rated voltage
            text: |
              Full-load torque comes from the nameplate power and speed.
              $$\frac{5252 \times @{hp}}{@{n}} \approx @{fix(T, 1)}\ \text{lb}\cdot\text{ft}$$
              At standstill in delta it would give @{LT}% of that, or @{fix(L, 1)} lb·ft.
          - title: Find the voltage on one winding
            text: |
              Each winding is built for 460 V. In wye it gets the line-to-neutral voltage.
              $$\frac{@{V}}{\sqrt3 \times 460} \approx @{fix(k / sqrt(3), 4)}\ \text{pu}$$
          - title: Scale the torque
            text: |
              Both the flux and the rotor current follow the voltage, so torque follows its square.
              $$@{fix(L, 1)} \times @{fix(k / sqrt(3), 4)}^2 \approx @{fix(L * k^2 / 3, 0)}\ \text{lb}\cdot\text{ft}$$
        takeaway: Starting torque follows the square of the voltage that each winding actually receives.
      - id: series-motor-speed
        title: A series motor on a heavier load
        skill: 5
        kind: chain
        variants:
          - {V: 600, R: 0.4, I: 100, n: 1200, k: 2.25}
          - {V: 250, R: 0.3, I: 60, n: 900, k: 1.96}
          - {V: 750, R: 0.35, I: 150, n: 1500, k: 2.56}
        let:
          g: sqrt(k)
          E1: V - I * R
          E2: V - g * I * R
        prompt: |
          A @{V} V DC series motor has a combined armature and field resistance of @{R} Ω. It draws @{I} A at @{commas(n)} rpm. The load torque then rises to @{k} times its former value. Neglecting saturation and rotational losses, the new speed is most nearly:
        choice:
          show: '@{commas(it)} rpm'
          right: {value: n * E2 / E1 / g}
          wrong:
            - value: n * (V - k * I * R) / E1 / k
              why: That raises the current in proportion to the torque. The flux rises too, so the square root is enough.
            - value: n * E2 / E1
              why: That makes the speed follow the back EMF alone, ignoring the stronger series field.
            - value: n / g
              why: That holds the back EMF constant, although the larger current drops more voltage in the windings.
        verify: c = (V / I - R) / n; near((V / (R + c * answer) / I)^2, k)
        steps:
          - title: Find the new current
            text: |
              The flux is proportional to the current, so torque goes with the current squared.
              $$I_2 = @{I}\sqrt{@{k}} = @{g * I}\ \text{A}$$
          - title: Find the back EMF in each case
            text: |
              It is the supply less the drop in the windings.
              $$E_1 = @{V} - @{I}(@{R}) = @{E1}\ \text{V}$$
              $$E_2 = @{V} - @{g * I}(@{R}) = @{E2}\ \text{V}$$
          - title: Compare the speeds
            text: |
              Speed is back EMF over flux, and the flux has grown with the current.
              $$@{n} \times \frac{@{E2}}{@{E1}} \times \frac{@{I}}{@{g * I}} \approx @{commas(n * E2 / E1 / g)}\ \text{rpm}$$
        takeaway: In a series motor the flux follows the current, so more torque means a much lower speed.
      - id: autotransformer-tap
        title: Line current on the lowest workable tap
        skill: 6
        kind: chain
        variants:
          - {LR: 1450, LT: 150, need: 55}
          - {LR: 1085, LT: 130, need: 60}
          - {LR: 2200, LT: 120, need: 45}
        let:
          m: sqrt(need / LT)
          k: min(filter([0.5, 0.65, 0.8], f(q) = q >= m))
          j: min(filter([0.5, 0.65, 0.8], f(q) = q >= m^2))
        prompt: |
          At full voltage, a motor's locked-rotor current is @{commas(LR)} A and its locked-rotor torque is @{LT}% of rated. Its load needs @{need}% of rated torque to break away. An ideal autotransformer starter on a stiff bus has taps of 50%, 65% and 80%. On the lowest tap that starts the load, the current drawn from the bus is most nearly:
        choice:
          show: '@{commas(it)} A'
          right: {value: LR * k^2}
          wrong:
            - value: LR * k
              why: That is the current in the motor. The autotransformer steps it down again on the bus side.
            - value: LR * j^2
              why: That uses the @{100 * j}% tap, as if torque were proportional to voltage. The motor would stall.
            - value: LR * m^2
              why: That assumes a tap giving exactly the torque needed, and the starter has no such tap.
        verify: ok = filter([50, 65, 80], f(q) = LT * q^2 >= need * 1e4); v = ok[1] / 100; near(answer, v * circuit([["V",1,0,v], ["R",1,0,1/LR]]).i[2])
        steps:
          - title: Find the voltage that breaks the load away
            text: |
              Torque follows voltage squared.
              $$\sqrt{\frac{@{need}}{@{LT}}} \approx @{fix(m, 3)}$$
              The lowest tap at or above this is @{100 * k}%.
          - title: Find the current in the motor
            text: |
              At standstill it is a fixed impedance.
              $$@{k} \times @{LR} = @{k * LR}\ \text{A}$$
          - title: Refer it through the autotransformer
            text: |
              The bus supplies the same kVA at full voltage.
              $$@{k} \times @{k * LR} \approx @{commas(k^2 * LR)}\ \text{A}$$
        takeaway: An autotransformer starter cuts both torque and line current by the square of its tap.
      - id: starting-reactor
        title: Reactor for a medium-voltage start
        skill: 6
        kind: chain
        variants:
          - {V: 4000, LR: 780, pf: 0.35, I: 480}
          - {V: 2300, LR: 660, pf: 0.4, I: 450}
          - {V: 6600, LR: 900, pf: 0.3, I: 650}
        let:
          U: V / sqrt(3)
          Z: U / LR
          R: Z * pf
          X: Z * sqrt(1 - pf^2)
          Zt: U / I
          Xt: sqrt(Zt^2 - R^2)
        prompt: |
          On a stiff @{commas(V)} V three-phase bus, a motor's locked-rotor current is @{LR} A at @{pf} power factor. A lossless reactor in each line is to limit the starting current to @{I} A. Its reactance is most nearly:
        choice:
          show: '@{fix(it, 2)} Ω'
          right: {value: Xt - X}
          wrong:
            - value: Zt - Z
              why: That subtracts magnitudes, as if the stalled motor were a pure reactance.
            - value: sqrt(Zt^2 - Z^2)
              why: That treats the stalled motor as a pure resistance. It is mostly reactance.
            - value: sqrt(3) * (Xt - X)
              why: That works one phase with the line-to-line voltage.
        verify: near(abs(circuit([["V",1,0,V/sqrt(3)], ["Z",1,2,1i*answer], ["Z",2,0,polar(V/sqrt(3)/LR, acosd(pf))]]).i[2]), I)
        steps:
          - title: Model one phase of the stalled motor
            text: |
              The phase voltage is @{fix(U, 0)} V.
              $$Z = \frac{@{fix(U, 0)}}{@{LR}} \approx @{fix(Z, 2)}\ \Omega$$
              At @{pf} power factor, that is $@{fix(R, 3)} + j@{fix(X, 3)}$ Ω.
          - title: Find the impedance that gives the target current
            text: |
              This is the magnitude of motor and reactor in series.
              $$\frac{@{fix(U, 1)}}{@{I}} \approx @{fix(Zt, 3)}\ \Omega$$
          - title: Make up the difference with reactance alone
            text: |
              The resistance does not change, so find the total reactance and take off the motor's.
              $$\sqrt{@{fix(Zt, 3)}^2 - @{fix(R, 3)}^2} \approx @{fix(Xt, 3)}\ \Omega$$
              $$@{fix(Xt, 3)} - @{fix(X, 3)} \approx @{fix(Xt - X, 2)}\ \Omega$$
        takeaway: A starting reactor adds to the motor's reactance only, so combine them as complex impedances.
      - id: soft-start-time
        title: Acceleration time at reduced voltage
        skill: 6
        kind: chain
        variants:
          - {hp: 150, n: 1780, LR: 600, lim: 390, Tm: 160, Tl: 30, J: 900}
          - {hp: 250, n: 1185, LR: 650, lim: 455, Tm: 150, Tl: 35, J: 3000}
          - {hp: 75, n: 3560, LR: 625, lim: 375, Tm: 170, Tl: 25, J: 60}
        let:
          T: 5252 * hp / n
          k: lim / LR
          c: J * n / 308 / T * 100
          net: Tm * k^2 - Tl
        prompt: |
          At full voltage, a @{hp} hp, @{commas(n)} rpm motor draws @{LR}% current at standstill and averages @{Tm}% of rated torque while accelerating. A solid-state starter holds one reduced voltage throughout the start, chosen to make the initial current @{lim}%. The load averages @{Tl}% of rated torque, and the total $Wk^2$ is @{commas(J)} lb·ft².

          Using average torques in $t = Wk^2\,\Delta n/(308\,T)$, with $T$ in lb·ft, the starting time is most nearly:
        choice:
          show: '@{fix(it, 1)} s'
          right: {value: c / net}
          wrong:
            - value: c / (Tm * k - Tl)
              why: That cuts the torque in proportion to the line current, which is true of an autotransformer but not of this starter.
            - value: c / (Tm * k^2)
              why: That uses all the motor's torque for acceleration, leaving none for the load.
            - value: c / ((Tm - Tl) * k^2)
              why: That scales the load's torque down with the voltage too. The load is unaffected by the starter.
        verify: near(ode(f(t, y) = 308 / J * 52.52 * hp / n * (Tm * lim^2 / LR^2 - Tl), 0, 0, answer), n)
        steps:
          - title: Find the voltage behind the current limit
            text: |
              The starter is in series, so line current and motor voltage fall together.
              $$\frac{@{lim}}{@{LR}} = @{k}\ \text{pu}$$
          - title: Find the surplus torque
            text: |
              Only the motor's torque falls, by the square of the voltage.
              $$@{Tm / 100} \times @{k}^2 - @{Tl / 100} = @{net / 100}\ \text{pu}$$
          - title: Put it in pound-feet
            text: |
              One per unit is the rated torque.
              $$@{net / 100} \times \frac{5252 \times @{hp}}{@{n}} \approx @{sig(T * net / 100, 4)}$$
          - title: Find the time to reach full speed
            text: |
              The speed changes by the whole @{commas(n)} rpm.
              $$t = \frac{@{J} \times @{n}}{308 \times @{sig(T * net / 100, 4)}} \approx @{fix(c / net, 1)}\ \text{s}$$
        takeaway: Reduce the motor's torque by voltage squared before subtracting the load's torque.
