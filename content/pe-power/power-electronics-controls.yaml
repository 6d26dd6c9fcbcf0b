skills:
  - Find the output and ripple of diode and thyristor rectifiers
  - Find duty cycle and ripple in buck and boost converters
  - Work out a grid-tied inverter's voltage and reactive capability
  - Predict speed, voltage and power on a variable-frequency drive
  - Trace a relay control circuit through its sequence
  - Move between ladder logic and Boolean expressions
lessons:
  - id: rectifiers-and-choppers
    title: Rectifiers and DC Converters
    cards:
      - title: A bridge follows the highest voltage
        text: |
          With continuous current and rms supply voltages, a thyristor bridge delayed by $\alpha$ gives an average of
          $$\begin{aligned} V_d &= 0.900\,V\cos\alpha \\ V_d &= 1.35\,V_{LL}\cos\alpha \end{aligned}$$
          for single-phase and three-phase supplies. Diodes act as $\alpha = 0$. Past 90°, the average is negative and power returns to the AC side.

          A three-phase bridge makes six pulses a cycle, and a single-phase bridge two. A filter capacitor that carries $I$ between pulses sags by about $I/(f_rC)$, where $f_r$ is the pulse rate.
        figures:
          - alt: The output of a six-pulse diode bridge ripples between 87 and 100 percent of the peak line voltage, six times in a cycle.
            plot: |
              x 0..360 "Angle (°)" step=60
              y 0..1.2 "Output / peak" step=0.4
              axes height=120
              fn cos((mod(x, 60) - 30)*pi/180)
      - title: The AC side of a six-pulse bridge
        text: |
          With a smooth DC current $I_d$, each line carries $+I_d$ for 120° and $-I_d$ for 120° of every cycle. Its rms value is therefore $\sqrt{2/3}\,I_d$.

          Supply reactance $X$ per phase slows each handover between devices, which costs some output voltage:
          $$\Delta V_d = \frac{3XI_d}{\pi}$$
          A diode bridge on 400 V gives 540 V at no load. With 0.1 Ω and 100 A it loses 9.5 V of that.
      - title: An inductor's volt-seconds must balance
        text: |
          In steady state an inductor's current rises and falls by the same amount each cycle, by $\Delta I = V_L\,\Delta t/L$. With duty cycle $D$ and continuous current, that gives
          $$\begin{aligned} \text{buck: } V_o &= DV_{in} \\ \text{boost: } V_o &= \frac{V_{in}}{1 - D} \end{aligned}$$
          The current stays continuous while its average exceeds half its peak-to-peak ripple.

          A buck's capacitor takes only the inductor's ripple, so $\Delta V = \Delta I/(8fC)$. A boost's capacitor carries the whole load while the switch is on, so $\Delta V = I_oD/(fC)$.
    problems:
      - id: rectifier-transformer-kva
        title: Supply kVA for a plating rectifier
        skill: 1
        kind: chain
        variants:
          - {Vd: 250, Id: 800, al: 35}
          - {Vd: 120, Id: 1500, al: 40}
          - {Vd: 500, Id: 600, al: 25}
        let:
          V: Vd / (3 * sqrt(2) / pi * cosd(al))
          I: sqrt(2 / 3) * Id
          S: sqrt(3) * V * I / 1000
        prompt: |
          A three-phase, six-pulse thyristor bridge delivers a ripple-free @{commas(Id)} A at @{Vd} V DC with a firing delay of @{al}°. Neglect losses and commutation overlap. The apparent power at its AC terminals, harmonics included, is most nearly:
        choice:
          show: '@{fix(it, 0)} kVA'
          right: {value: S}
          wrong:
            - value: Vd * Id / 1000
              why: That is the real power. The delay and the harmonics both make the kVA larger.
            - value: Vd * Id / 1000 / cosd(al)
              why: That counts only the fundamental of the line current.
            - value: sqrt(3) * V * Id / 1000
              why: That takes the DC current as the rms line current, but each line rests for a third of the cycle.
        verify: pk = Vd / (integrate(f(t) = cos(t), (al - 30) * pi / 180, (al + 30) * pi / 180) * 3 / pi); near(answer * 1000, 3 * pk / sqrt(6) * sqrt(mean([Id, Id, 0, -Id, -Id, 0] .^ 2)))
        steps:
          - title: Work back to the AC voltage
            text: |
              The average output is $1.35\,V_{LL}\cos\alpha$.
              $$V_{LL} = \frac{@{Vd}}{1.35\cos(@{al}^\circ)} \approx @{fix(V, 0)}\ \text{V}$$
          - title: Find the rms line current
            text: |
              Each line carries the DC current, one way or the other, for 240° of every 360°.
              $$I = @{Id}\sqrt{\tfrac23} \approx @{fix(I, 0)}\ \text{A}$$
          - title: Form the apparent power
            text: |
              $$\sqrt3(@{fix(V, 0) / 1000})(@{fix(I, 0)}) \approx @{fix(S, 0)}\ \text{kVA}$$
              The DC load is only @{Vd * Id / 1000} kW, so the true power factor is @{fix(Vd * Id / 1000 / S, 2)}.
        takeaway: A controlled rectifier needs extra kVA for both its firing delay and its square-shaped current.
      - id: dc-link-lost-phase
        title: DC link ripple after losing a phase
        skill: 1
        kind: chain
        variants:
          - {V: 480, P: 15, C: 4700}
          - {V: 240, P: 4, C: 3300}
          - {V: 600, P: 30, C: 5600}
        let:
          Vp: sqrt(2) * V
          I: P * 1000 / Vp
          r: I / (120 * C * 1e-6)
        prompt: |
          A drive's six-diode bridge is fed at @{V} V, 60 Hz, and charges a @{commas(C)} μF link capacitor. One input fuse opens while the inverter keeps drawing @{P} kW. Take the link current as constant at its value for peak link voltage, and neglect the recharging time. The peak-to-peak link ripple is most nearly:
        choice:
          show: '@{fix(it, 0)} V'
          right: {value: r}
          wrong:
            - value: r / 3
              why: That uses six pulses a cycle, which needs all three lines.
            - value: r / 2
              why: That removes only two of the six pulses. The lost line takes part in four of them.
            - value: 2 * r
              why: That allows one pulse a cycle. The four diodes left still rectify both half cycles.
        verify: near(V * sqrt(2) - answer, ode(f(t, y) = -P * 1000 / (V * sqrt(2)) / (C * 1e-6), 0, V * sqrt(2), 1 / 120))
        steps:
          - title: See what kind of rectifier remains
            text: |
              Only one line-to-line voltage is left, so four diodes act as a single-phase bridge. The capacitor is recharged twice a cycle, every 1/120 s.
          - title: Find the link current
            text: |
              The capacitor charges to the peak, $@{V}\sqrt2 \approx @{fix(Vp, 1)}$ V.
              $$I = \frac{@{P * 1000}}{@{fix(Vp, 1)}} \approx @{fix(I, 2)}\ \text{A}$$
          - title: Find the sag between peaks
            text: |
              The capacitor alone supplies that current, so $\Delta V = I\,\Delta t/C$.
              $$\frac{@{fix(I, 2)}}{120 \times @{C / 1e6}} \approx @{fix(r, 0)}\ \text{V}$$
        takeaway: Losing one input line turns six pulses a cycle into two, which sharply raises the DC link ripple.
      - id: boost-output-capacitor
        title: Output capacitor for a battery boost stage
        skill: 2
        kind: chain
        variants:
          - {lo: 150, hi: 240, Vo: 400, P: 6, f: 20, r: 0.5}
          - {lo: 240, hi: 360, Vo: 800, P: 20, f: 16, r: 1}
          - {lo: 42, hi: 54, Vo: 120, P: 1.5, f: 50, r: 0.5}
        let:
          D: 1 - lo / Vo
          I: P * 1000 / Vo
          dV: Vo * r / 100
          k: I * 1000 / (f * dV)
        prompt: |
          An ideal boost converter switching at @{f} kHz delivers @{P} kW at @{Vo} V from a battery that ranges from @{lo} V to @{hi} V. Its inductor current is nearly ripple-free. What is the smallest ideal output capacitor that keeps the peak-to-peak ripple within @{r}% of the output over the whole range?
        number:
          answer: k * D
          decimals: 0
          unit: μF
          slips:
            - value: k * (1 - hi / Vo)
              why: That designs for a full battery. The switch stays on longest when the battery is lowest.
            - value: k * lo / Vo
              why: That uses the switch's off time. The capacitor carries the load alone during the on time.
        verify: d = root(g(q) = lo * q + (lo - Vo) * (1 - q), 0, 1); near(integrate(h(t) = P * 1000 / Vo / (answer * 1e-6), 0, d / (f * 1000)), Vo * r / 100)
        steps:
          - title: Find the worst duty cycle
            text: |
              While the switch is on, the diode blocks and the capacitor alone feeds the load. That lasts longest at the lowest input.
              $$D = 1 - \frac{@{lo}}{@{Vo}} = @{D}$$
          - title: Find the charge drawn in that time
            text: |
              The load takes @{I} A, and one period is @{1000 / f} μs.
              $$@{I} \times @{D} \times @{1000 / f} = @{I * D * 1000 / f}\ \mu\text{C}$$
          - title: Divide by the sag allowed
            text: |
              The limit is @{r}% of @{Vo} V, or @{dV} V.
              $$C = \frac{@{I * D * 1000 / f}}{@{dV}} \approx @{fix(k * D, 0)}\ \mu\text{F}$$
        takeaway: A boost converter's output ripple is worst at its lowest input voltage.
      - id: buck-critical-inductance
        title: Keeping a buck converter continuous
        skill: 2
        kind: chain
        variants:
          - {lo: 105, hi: 140, Vo: 48, Pl: 96, Ph: 960, f: 50}
          - {lo: 42, hi: 60, Vo: 24, Pl: 36, Ph: 300, f: 100}
          - {lo: 210, hi: 280, Vo: 125, Pl: 500, Ph: 3000, f: 20}
        let:
          D: Vo / hi
          I: Pl / Vo
          L: Vo * (1 - D) * 1000 / (2 * I * f)
        prompt: |
          An ideal buck converter with a freewheeling diode switches at @{f} kHz. It makes @{Vo} V from a battery that ranges from @{lo} V to @{hi} V, for a load of @{Pl} W to @{commas(Ph)} W. The smallest inductance that keeps the current continuous in all conditions is most nearly:
        choice:
          show: '@{sig(it, 3)} μH'
          right: {value: L}
          wrong:
            - value: L * (1 - Vo / lo) / (1 - D)
              why: That uses the lowest input. The off time, and so the ripple, is greatest at the highest input.
            - value: 2 * L
              why: That limits the peak-to-peak ripple to the load current. It may be twice that before the valley reaches zero.
            - value: L * Pl / Ph
              why: That designs for full load. The current breaks up first at the lightest load.
        verify: near(max(map([lo, hi], g(v) = (v - Vo) / (answer * 1e-6) * Vo / v / (f * 1000))) / 2, Pl / Vo)
        steps:
          - title: Find the largest ripple that can be tolerated
            text: |
              The inductor's average current is the load current, at least $@{Pl}/@{Vo} = @{I}$ A. Its valley touches zero when the peak-to-peak ripple is twice that, @{2 * I} A.
          - title: Find the longest off time
            text: |
              The duty cycle is least at the highest input, and one period is @{1000 / f} μs.
              $$\left(1 - \frac{@{Vo}}{@{hi}}\right) \times @{1000 / f} \approx @{fix((1 - D) * 1000 / f, 2)}\ \mu\text{s}$$
          - title: Size the inductor for that fall
            text: |
              While the diode conducts, the inductor has the output voltage across it.
              $$L = \frac{@{Vo} \times @{fix((1 - D) * 1000 / f, 2)}}{@{2 * I}} \approx @{sig(L, 3)}\ \mu\text{H}$$
        takeaway: A buck converter is closest to discontinuous current at light load and high input voltage.
      - id: buck-output-ripple
        title: Output ripple of a buck converter
        skill: 2
        kind: chain
        variants:
          - {Vi: 600, Vo: 150, f: 10, L: 750, C: 220}
          - {Vi: 250, Vo: 50, f: 20, L: 400, C: 100}
          - {Vi: 400, Vo: 280, f: 25, L: 420, C: 68}
        let:
          D: Vo / Vi
          dI: (Vi - Vo) * D * 1000 / (f * L)
          dV: dI * 1000 / (8 * f * C)
        prompt: |
          The ideal converter shown switches at @{f} kHz and holds an average of @{Vo} V across its load. The inductor current is continuous, and all its ripple flows in the capacitor. The peak-to-peak output ripple is most nearly:
        figures:
          - alt: A @{Vi} volt source feeds a series switch, a freewheeling diode, a @{L} microhenry series inductor, and a @{C} microfarad capacitor across the load.
            circuit: |
              V 0,1 0,0 @{Vi} V [right]
              switch 0,0 1,0
              D 1,1 1,0
              L 1,0 2,0 @{L} μH
              wire 2,0 3,0
              C 2.25,0 2.25,1 @{C} μF [left]
              R 3,0 3,1
              wire 0,1 3,1
        choice:
          show: '@{sig(it, 2)} V'
          right: {value: dV}
          wrong:
            - value: dV / (1 - D)
              why: That puts the whole input across the inductor while the switch is on. It sees the input minus the output.
            - value: dV / 2
              why: That is the swing from the average to one peak, half of the peak-to-peak value.
            - value: 8 * dV
              why: That lets the full ripple current charge the capacitor for a whole period. Only a small triangle of charge does.
        verify: 'T = 1000 / f; on = T * Vo / Vi; sw = Vo * (T - on) / L; near(answer * C, integrate(g(t) = max(0, sw * min(t / on, (T - t) / (T - on)) - sw / 2), 0, T), 1e-3)'
        steps:
          - title: Find how long the switch is on
            text: |
              This is a buck converter, so $D = @{Vo}/@{Vi} = @{D}$. Of each @{1000 / f} μs period, that is @{D * 1000 / f} μs.
          - title: Find the inductor's ripple current
            text: |
              During that time it has the input minus the output across it.
              $$\Delta I = \frac{@{Vi - Vo} \times @{D * 1000 / f}}{@{L}} = @{dI}\ \text{A}$$
          - title: Turn the surplus charge into a voltage
            text: |
              The current is above average for half a period, in a triangle of height $\Delta I/2$.
              $$Q = \tfrac12(@{500 / f})(@{dI / 2}) = @{dI * 125 / f}\ \mu\text{C}$$
              $$\Delta V = \frac{@{dI * 125 / f}}{@{C}} \approx @{sig(dV, 2)}\ \text{V}$$
        takeaway: A buck converter's output ripple comes from the triangle of inductor current above its average.
      - id: regenerating-firing-angle
        title: Firing angle for a lowering hoist
        skill: 1
        kind: chain
        variants:
          - {V: 480, E: 420, R: 0.15, I: 200, X: 0.12}
          - {V: 240, E: 230, R: 0.12, I: 150, X: 0.09}
          - {V: 600, E: 400, R: 0.14, I: 300, X: 0.11}
        let:
          V0: 3 * sqrt(2) / pi * V
          dx: 3 * X * I / pi
          Vd: I * R - E
        prompt: |
          A six-pulse thyristor bridge on a @{V} V three-phase supply is braking a DC hoist motor, which generates @{E} V and drives a smooth @{I} A through the bridge. The armature circuit has @{R} Ω, and the supply has a commutating reactance of @{X} Ω per phase. The firing delay angle is most nearly:
        choice:
          show: '@{fix(it, 0)}°'
          right: {value: acosd((Vd + dx) / V0)}
          wrong:
            - value: acosd((E + I * R + dx) / V0)
              why: That is the angle for motoring at this speed. To return power, the bridge's average voltage must be negative.
            - value: acosd((-E - I * R + dx) / V0)
              why: That adds the armature drop to the generated voltage. A generator's terminals are below its internal voltage.
            - value: acosd(Vd / V0)
              why: That ignores commutation overlap, which makes the bridge's voltage @{fix(dx, 0)} V more negative.
        verify: avg = (integrate(f(t) = sqrt(2) * V * cos(t), (answer - 30) * pi / 180, (answer + 30) * pi / 180) - X * I) / (pi / 3); near((avg + E) / R, I, 1e-4)
        steps:
          - title: Find the DC voltage with its sign
            text: |
              Thyristors pass current only one way, so reversed power needs a negative voltage. The machine's terminals are below its generated voltage by the armature drop.
              $$V_d = -(@{E} - @{I} \times @{R}) = @{Vd}\ \text{V}$$
          - title: Allow for commutation overlap
            text: |
              Overlap always subtracts from $1.35\,V_{LL}\cos\alpha$.
              $$\frac{3 \times @{X} \times @{I}}{\pi} \approx @{fix(dx, 1)}\ \text{V}$$
          - title: Solve for the delay
            text: |
              Add that back to $V_d$, and divide by the undelayed output.
              $$\cos\alpha = \frac{@{Vd} + @{fix(dx, 1)}}{1.35 \times @{V}} \approx @{fix((Vd + dx) / V0, 3)}$$
              So $\alpha \approx @{fix(acosd((Vd + dx) / V0), 0)}^\circ$, in the inverting range beyond 90°.
        takeaway: A thyristor bridge returns power by reversing its voltage, with a delay beyond 90°.
  - id: inverters-and-drives
    title: Inverters and Drives
    cards:
      - title: The DC link limits the AC voltage
        text: |
          With sinusoidal pulse-width modulation (PWM), each leg of a three-phase inverter makes a fundamental whose **peak** is $m\,V_{dc}/2$ from the link's midpoint. The modulation index $m$ is at most 1 in the linear range. In rms, line to line,
          $$V_{LL} = \frac{\sqrt3}{2\sqrt2}\,m\,V_{dc} \approx 0.612\,m\,V_{dc}$$
          A 700 V link at $m = 0.9$ gives about 386 V.
      - title: Vars need current and voltage
        text: |
          An inverter's switches limit its **current**, so its kVA falls with the grid voltage. What real power leaves is available as vars: a 100 kVA unit delivering 80 kW can add 60 kvar.

          It also needs voltage. Behind a filter reactance $X$, the bridge must make $\mathbf E = \mathbf V + jX\mathbf I$ per phase. Supplying vars lengthens $\mathbf E$, while supplying watts mostly advances its angle.
        figures:
          - alt: The bridge voltage E is the grid voltage V, plus an in-phase drop due to reactive current and a perpendicular drop due to real current.
            diagram: |
              arrow 0,0 6,0 "V" blue mid below
              arrow 6,0 8,0 "XI_q" orange mid below
              arrow 8,0 8,2.6 "XI_p" orange mid right
              arrow 0,0 8,2.6 "E" green mid above
      - title: A drive holds volts per hertz
        text: |
          Below base frequency, a drive keeps $V/f$ and so the flux constant. A given torque then needs the same slip **in rpm** at any frequency, below a synchronous speed of $120f/p$. Above base frequency the voltage stays at its limit. Flux falls as $1/f$, and breakdown torque as $1/f^2$.

          For a fan or a pump with no static head, flow follows speed, torque its square and power its cube. At 80% speed it needs $0.8^3 = 0.512$ of full power. In slowing an inertia $J$, the drive receives a power $T\omega$, where $T = J\,\Delta\omega/\Delta t$.
    problems:
      - id: minimum-dc-link
        title: DC voltage needed for a grid connection
        skill: 3
        variants:
          - {V: 480, hi: 10, m: 0.95}
          - {V: 600, hi: 5, m: 0.92}
          - {V: 208, hi: 10, m: 0.9}
        let:
          U: V * (1 + hi / 100)
          pk: U * sqrt(2 / 3)
        prompt: |
          A two-level, three-phase inverter uses sinusoidal PWM with no third-harmonic injection, and a modulation index of at most @{m}. It must match a @{V} V (line to line) grid that may run @{hi}% high. Neglecting filter and switch drops, the lowest adequate DC link voltage is most nearly:
        choice:
          show: '@{commas(it)} V'
          right: {value: 2 * pk / m}
          wrong:
            - value: sqrt(2) * U / m
              why: That lets the line-to-line peak use the whole link, which takes space-vector modulation or third-harmonic injection.
            - value: sqrt(2) * pk / m
              why: That matches the rms phase voltage. Each leg must reach the peak.
            - value: 2 * pk / m * V / U
              why: That matches only the nominal grid voltage, and would overmodulate when the grid runs high.
        verify: near(sqrt(integrate(f(t) = (m * answer / 2 * (sin(t) - sin(t - 2 * pi / 3)))^2, 0, 2 * pi) / (2 * pi)), V * (1 + hi / 100))
        steps:
          - title: Take the grid at its highest
            text: |
              The inverter loses control of its current if it cannot match the grid.
              $$@{V} \times @{1 + hi / 100} = @{U}\ \text{V}$$
          - title: Find the peak that one leg must make
            text: |
              Divide by $\sqrt3$ for the phase voltage, and multiply by $\sqrt2$ for its peak.
              $$\frac{@{U}\sqrt2}{\sqrt3} \approx @{fix(pk, 1)}\ \text{V}$$
          - title: Relate that peak to the link
            text: |
              A leg swings about the link's midpoint, so its peak is $m\,V_{dc}/2$.
              $$V_{dc} = \frac{2 \times @{fix(pk, 1)}}{@{m}} \approx @{commas(2 * pk / m)}\ \text{V}$$
        takeaway: Sinusoidal PWM needs a DC link of at least twice the peak phase voltage.
      - id: fan-drive-input
        title: Input power of a slowed fan
        skill: 4
        variants:
          - {hp: 90, Q1: 60000, Q2: 42000, em: 91, ed: 95}
          - {hp: 140, Q1: 80000, Q2: 60000, em: 93, ed: 96}
          - {hp: 45, Q1: 30000, Q2: 24000, em: 90, ed: 96}
        let:
          k: Q2 / Q1
          P: hp * 0.746 * k^3
          W: P / (em * ed / 1e4)
        prompt: |
          A fan needs @{hp} hp at its shaft to move @{commas(Q1)} cfm through a fixed duct system. A drive slows it to deliver @{commas(Q2)} cfm. At that point the motor is @{em}% efficient and the drive @{ed}% efficient. With 1 hp = 0.746 kW, what power does the drive take from the supply?
        number:
          answer: W
          decimals: 1
          unit: kW
          slips:
            - value: W / k
              why: That scales by the square of speed, which is the law for torque and pressure. Power takes the cube.
            - value: P
              why: That is the shaft power. The supply must also cover the motor's and the drive's losses.
        verify: near(answer * em * ed / 1e4, ode(f(q, y) = 3 * y / q, Q1, hp * 0.746, Q2), 1e-4)
        steps:
          - title: Find the speed ratio
            text: |
              In a fixed duct system, flow is proportional to fan speed.
              $$\frac{@{commas(Q2)}}{@{commas(Q1)}} = @{k}$$
          - title: Scale the shaft power
            text: |
              Power is flow times pressure, and pressure goes with speed squared.
              $$@{hp} \times 0.746 \times @{k}^3 \approx @{fix(P, 2)}\ \text{kW}$$
          - title: Work back through the motor and the drive
            text: |
              The power passes through both, so divide by both efficiencies.
              $$\frac{@{fix(P, 2)}}{@{em / 100} \times @{ed / 100}} \approx @{fix(W, 1)}\ \text{kW}$$
        takeaway: Fan power follows the cube of speed, so a modest slowing saves a large share of the energy.
      - id: vars-at-low-voltage
        title: Reactive reserve on a low grid
        skill: 3
        kind: chain
        variants:
          - {S: 250, V: 480, U: 444, P: 205, eff: 98}
          - {S: 2000, V: 600, U: 552, P: 1650, eff: 98}
          - {S: 125, V: 480, U: 432, P: 100, eff: 97}
        let:
          A: S * U / V
          W: P * eff / 100
        prompt: |
          A solar inverter is rated @{commas(S)} kVA at @{V} V and cannot exceed its rated current. The grid is at @{U} V. The array supplies @{commas(P)} kW DC, which the inverter converts at @{eff}% efficiency. Without curtailing, the most reactive power that it can supply is most nearly:
        choice:
          show: '@{commas(it)} kvar'
          right: {value: sqrt(A^2 - W^2)}
          wrong:
            - value: sqrt(S^2 - W^2)
              why: That keeps the full kVA rating, which would take more than rated current at this voltage.
            - value: A - W
              why: That subtracts kilowatts from kVA directly. Real and reactive power combine at right angles.
            - value: sqrt(S^2 - W^2) * U / V
              why: That scales only the vars with voltage. The same real power also takes more of the current now.
        verify: near(abs(P * eff / 100 + 1i * answer) / (sqrt(3) * U), S / (sqrt(3) * V))
        steps:
          - title: Find the kVA available at this voltage
            text: |
              With the current capped, apparent power is proportional to voltage.
              $$@{S} \times \frac{@{U}}{@{V}} = @{A}\ \text{kVA}$$
          - title: Find the real power on the AC side
            text: |
              The current limit applies at the output, after the losses.
              $$@{eff / 100} \times @{P} = @{W}\ \text{kW}$$
          - title: Take what is left of the circle
            text: |
              Vars fill the other side of the power triangle.
              $$\sqrt{@{A}^2 - @{W}^2} \approx @{commas(sqrt(A^2 - W^2))}\ \text{kvar}$$
        takeaway: A current-limited inverter has the least reactive reserve just when the grid voltage is low.
      - id: conveyor-drive-voltage
        title: Drive voltage for a conveyor speed
        skill: 4
        kind: chain
        variants:
          - {p: 4, nr: 1740, n: 600, T: 60}
          - {p: 6, nr: 1152, n: 450, T: 75}
          - {p: 4, nr: 1728, n: 420, T: 50}
        let:
          ns: 7200 / p
          sl: (ns - nr) * T / 100
          f: (n + sl) * p / 120
        prompt: |
          A 460 V, 60 Hz, @{p}-pole induction motor has a full-load speed of @{commas(nr)} rpm. A drive with constant volts per hertz runs it at @{n} rpm against @{T}% of rated torque. Neglect stator resistance, and take torque as proportional to slip speed. The drive's output voltage is most nearly:
        choice:
          show: '@{fix(it, 0)} V'
          right: {value: 460 * f / 60}
          wrong:
            - value: 460 * n / ns
              why: That makes @{n} rpm the synchronous speed, leaving no slip to produce torque.
            - value: 460 * (n + ns - nr) / ns
              why: That uses the full-load slip, although the torque is only @{T}% of rated.
            - value: 460 * (n - sl) / ns
              why: That subtracts the slip. A motor's field must turn faster than its rotor.
        verify: field = 120 * (answer / 460 * 60) / p; near((field - n) / (7200 / p - nr), T / 100)
        steps:
          - title: Find the slip speed at this torque
            text: |
              At 60 Hz the field turns at @{commas(ns)} rpm, so rated torque takes @{ns - nr} rpm of slip. Constant flux keeps that relation at every frequency.
              $$@{T / 100} \times @{ns - nr} = @{sl}\ \text{rpm}$$
          - title: Find the frequency that gives the field's speed
            text: |
              The field must run ahead of the rotor by the slip.
              $$f = \frac{(@{n} + @{sl}) \times @{p}}{120} = @{f}\ \text{Hz}$$
          - title: Hold the rated volts per hertz
            text: |
              That ratio is what keeps the flux at its rated value.
              $$V = 460 \times \frac{@{f}}{60} \approx @{fix(460 * f / 60, 0)}\ \text{V}$$
        takeaway: At constant volts per hertz, a given torque needs the same slip in rpm, not the same percent slip.
      - id: constant-power-range
        title: Top of the constant-power range
        skill: 4
        kind: chain
        variants:
          - {B: 250, m: 1.5, P: 90}
          - {B: 220, m: 1.4, P: 80}
          - {B: 200, m: 1.6, P: 75}
        let:
          r: B / (m * P)
        prompt: |
          A 60 Hz induction motor has a breakdown torque of @{B}% of rated torque. Above 60 Hz, its drive holds the voltage at the rated value. A winder takes a constant @{P}% of the motor's rated **power**, and breakdown torque must stay at least @{m} times the load torque. Neglecting stator resistance and slip, the highest usable frequency is most nearly:
        choice:
          show: '@{fix(it, 0)} Hz'
          right: {value: 60 * r}
          wrong:
            - value: 60 * sqrt(r)
              why: That holds the load torque constant. At constant power it falls as the speed rises.
            - value: 60 * B / P
              why: That is where the motor would stall, with no margin left.
            - value: 60 * B / 100 / m
              why: That is the limit at full rated power, but the winder takes only @{P}%.
        verify: near(answer, root(g(f) = B * (60 / f)^2 - m * P * 60 / f, 60, 400))
        steps:
          - title: See how breakdown torque falls
            text: |
              It goes with $(V/f)^2$. With the voltage fixed and $k = f/60$, in per unit,
              $$T_\text{max} = \frac{@{B / 100}}{k^2}$$
          - title: See how the load torque falls
            text: |
              Torque is power over speed.
              $$T_L = \frac{@{P / 100}}{k}$$
          - title: Find where the margin runs out
            text: |
              Set $T_\text{max} = @{m}\,T_L$ and multiply through by $k^2$.
              $$k = \frac{@{B / 100}}{@{m} \times @{P / 100}} \approx @{fix(r, 3)}$$
              $$f = 60 \times @{fix(r, 3)} \approx @{fix(60 * r, 0)}\ \text{Hz}$$
        takeaway: Above base speed, breakdown torque falls faster than a constant-power load's torque, which caps the range.
      - id: braking-resistor
        title: Braking resistor for a centrifuge
        skill: 4
        kind: chain
        variants:
          - {J: 12, n: 1750, t: 8, V: 750, eff: 90}
          - {J: 30, n: 1170, t: 15, V: 780, eff: 88}
          - {J: 2.5, n: 3500, t: 20, V: 380, eff: 85}
        let:
          w: n * pi / 30
          T: J * w / t
          P: T * w * eff / 100
        prompt: |
          A drive must stop a total inertia of @{J} kg·m² from @{commas(n)} rpm in @{t} s at constant torque. Friction is negligible, and @{eff}% of the shaft power reaches the DC link. A chopper connects a braking resistor across the link at @{V} V. The largest resistance that can absorb the braking power throughout the stop is most nearly:
        choice:
          show: '@{sig(it, 3)} Ω'
          right: {value: V^2 / P}
          wrong:
            - value: 2 * V^2 / P
              why: That uses the average power. At the start of the stop the power is twice the average.
            - value: V^2 / (T * w)
              why: That sends all the shaft power to the resistor. Losses absorb some, so a larger resistance will do.
            - value: V^2 / (T * w) * eff / 100
              why: That divides by the efficiency, as for motoring. In braking, the link receives less than the shaft gives.
        verify: near(V^2 / answer, -eff / 100 * slope(f(s) = J / 2 * (n * pi / 30 * (1 - s / t))^2, 0), 1e-4)
        steps:
          - title: Find the braking torque
            text: |
              The speed is $@{n} \times \pi/30 \approx @{fix(w, 1)}$ rad/s, and it falls steadily to zero.
              $$T = \frac{@{J} \times @{fix(w, 1)}}{@{t}} \approx @{sig(T, 4)}\ \text{N}\cdot\text{m}$$
          - title: Find the greatest power into the link
            text: |
              With constant torque, the power peaks at the first instant, when the speed is highest.
              $$@{eff / 100}(@{sig(T, 4)})(@{fix(w, 1)}) \approx @{commas(sig(P, 3))}\ \text{W}$$
          - title: Size the resistor with the chopper fully on
            text: |
              A larger resistance would take too little power, and the link voltage would climb.
              $$R = \frac{@{V}^2}{@{commas(sig(P, 3))}} \approx @{sig(V^2 / P, 3)}\ \Omega$$
        takeaway: A braking resistor's ohms are set by the peak power at the start of the stop.
      - id: voltage-limited-vars
        title: Vars from a battery inverter at low charge
        skill: 3
        kind: chain
        variants:
          - {Vdc: 830, P: 400, L: 0.25}
          - {Vdc: 850, P: 250, L: 0.5}
          - {Vdc: 820, P: 800, L: 0.15}
        let:
          X: 120 * pi * L / 1000
          E: Vdc / (2 * sqrt(2))
          V: 480 / sqrt(3)
          Ip: P * 1000 / (3 * V)
          Ed: sqrt(E^2 - (X * Ip)^2)
          Iq: (Ed - V) / X
          Q: 3 * V * Iq / 1000
        prompt: |
          A three-phase battery inverter delivers @{P} kW to a stiff 480 V, 60 Hz bus through a lossless @{L} mH inductor in each phase. Its DC link has fallen to @{Vdc} V. It uses sinusoidal PWM, so the peak of its phase voltage is at most half the link voltage. Its current limit is not reached. The most reactive power that it can deliver to the bus is most nearly:
        choice:
          show: '@{commas(sig(it, 3))} kvar'
          right: {value: Q}
          wrong:
            - value: 3 * V * (E - V) / X / 1000
              why: That puts the bridge voltage in phase with the bus. Delivering real power uses up part of it.
            - value: Q / 3
              why: That is the reactive power of one phase.
            - value: Q + 3 * X * (Ip^2 + Iq^2) / 1000
              why: That is what leaves the bridge. The inductors absorb part of it before the bus.
        verify: u = 480 / sqrt(3); near(abs(u + 0.12i * pi * L * conj((P + 1i * answer) * 1000 / 3 / u)) * sqrt(2), Vdc / 2)
        steps:
          - title: Find the per-phase voltages and reactance
            text: |
              The bus is at @{fix(V, 2)} V, and $X = \omega L \approx @{sig(X, 4)}$ Ω. The bridge's largest rms voltage is
              $$E = \frac{@{Vdc}}{2\sqrt2} \approx @{fix(E, 2)}\ \text{V}$$
          - title: Set aside the voltage that real power needs
            text: |
              The real current of @{fix(Ip, 1)} A drops @{fix(X * Ip, 2)} V across $X$, at right angles to the bus voltage. The in-phase part of $E$ is what remains.
              $$\sqrt{@{fix(E, 2)}^2 - @{fix(X * Ip, 2)}^2} \approx @{fix(Ed, 2)}\ \text{V}$$
          - title: Let the surplus drive reactive current
            text: |
              $$I_q = \frac{@{fix(Ed, 2)} - @{fix(V, 2)}}{@{sig(X, 4)}} \approx @{fix(Iq, 1)}\ \text{A}$$
              Three phases deliver that at the bus voltage.
              $$3(0.2771)(@{fix(Iq, 1)}) \approx @{sig(Q, 3)}\ \text{kvar}$$
        takeaway: An inverter can supply vars only while its DC link lets it make more voltage than the grid.
  - id: relay-and-ladder-logic
    title: Relay and Ladder Logic
    cards:
      - title: Contacts are drawn at rest
        text: |
          A control diagram shows every contact with its coil off and its button released. A **normally open** (NO) contact closes when its device operates, and a **normally closed** (NC) contact opens. Our figures draw contacts as switches and coils as boxes.

          In this three-wire circuit, Start energizes M, and M's own contact **seals in** around the button. Stop, or a loss of power, drops M and breaks the seal. A maintained contact in place of Start would restart the motor by itself.
        figures:
          - alt: A closed Stop contact is in series with an open Start contact and coil M. An open M contact is in parallel with Start.
            circuit: |
              bus 0,-0.5 0,1
              switch-closed 0,0 1,0 Stop
              switch 1,0 2,0 Start
              Z 2,0 3,0 M
              bus 3,-0.5 3,1
              wire 1,0 1,0.75
              switch 1,0.75 2,0.75 M [below]
              wire 2,0.75 2,0
      - title: A rung is a Boolean expression
        text: |
          Contacts in series make an AND, and branches in parallel make an OR. An NC contact of $A$ is $\overline A$. To read a rung, list every path from the left rail to the coil. Real contacts conduct in either direction.

          De Morgan's laws turn a condition for stopping into a condition for running:
          $$\overline{A + B} = \overline A\,\overline B \qquad \overline{AB} = \overline A + \overline B$$
          A programmable controller (PLC) sees only whether an input has voltage. An NC button therefore gives a 1 until it is pressed.
      - title: Timers delay one edge
        text: |
          An **on-delay** timer's contacts change only after its coil has been energized for the whole preset time. It resets as soon as the coil drops.

          An **off-delay** timer's contacts change at once when its input comes on, and change back only after the input has been off for the whole preset.

          With a 5 s preset and an input that is on from 0 to 8 s, an on-delay NO contact is closed from 5 to 8 s. An off-delay NO contact is closed from 0 to 13 s.
    problems:
      - id: rungs-to-expressions
        title: Four rungs and their logic
        skill: 6
        prompt: |
          Each rung drives one coil from the contacts of relays A and B. NO means normally open and NC normally closed, and a variable is 1 when its relay is energized. Match each rung to its logic.
        match:
          - left: NC A in series with NC B
            right: $\overline{A + B}$
            why: The path conducts only if neither relay is energized.
          - left: NC A in parallel with NC B
            right: $\overline{A \cdot B}$
            why: Both paths are broken only when both relays are energized.
          - left: NO A, in parallel with a series pair of NC A and NO B
            right: $A + B$
            why: If A is on, its own contact conducts. If it is off, B decides.
          - left: NO A, in series with a parallel pair of NC A and NO B
            right: $A \cdot B$
            why: A must be on, which opens its NC contact and leaves only the path through B.
        steps:
          - title: Write each rung as it is wired
            text: |
              Series is a product, parallel is a sum, and NC takes a bar. The rungs are $\overline A \cdot \overline B$, then $\overline A + \overline B$, then $A + \overline AB$, and $A(\overline A + B)$.
          - title: Apply De Morgan's laws to the all-NC rungs
            text: |
              Joining the bars swaps the operation.
              $$\begin{aligned} \overline A \cdot \overline B &= \overline{A + B} \\ \overline A + \overline B &= \overline{A \cdot B} \end{aligned}$$
          - title: Remove the contacts that do nothing
            text: |
              In $A + \overline AB$, the second term matters only when $\overline A$ is already 1, leaving $A + B$. In $A(\overline A + B)$, the product $A\overline A$ is never true, leaving $AB$.
        takeaway: NC contacts in series make a NOR, and in parallel a NAND.
      - id: bridge-rung
        title: Logic of a rung with a cross contact
        skill: 6
        prompt: |
          In this hard-wired relay circuit, contact C is normally closed and the others are normally open. A variable is 1 when its relay is energized. Which expression gives coil Y?
        figures:
          - alt: The upper branch has A then D, and the lower branch has B then E. Both lead to coil Y. Closed contact C joins the point between A and D to the point between B and E.
            circuit: |
              bus 0,-0.5 0,1.5
              switch 0,0 1,0 A
              switch 1,0 2,0 D
              switch 0,1 1,1 B [below]
              switch 1,1 2,1 E [below]
              switch-closed 1,0 1,1 C [right]
              wire 2,1 2,0
              Z 2,0 3,0 Y
              bus 3,-0.5 3,1.5
        choice:
          right: $AD + BE + \overline C(AE + BD)$
          wrong:
            - text: $AD + BE + C(AE + BD)$
              why: That treats C as normally open. It conducts while its relay is off.
            - text: $AD + BE + A\overline CE$
              why: That lets current cross C only downward. A real contact also passes it from B up to D.
            - text: $\overline C(AD + BE + AE + BD)$
              why: That makes every path depend on C, but the two straight paths do not pass through it.
        steps:
          - title: List the straight paths
            text: |
              Current can cross the top through A and D, or the bottom through B and E. These give $AD + BE$, whatever C does.
          - title: List the paths through the cross contact
            text: |
              It can also go through A, down C and on through E, or through B, up C and on through D. C is normally closed, so it enters as $\overline C$.
          - title: Add the paths
            text: |
              Any one of the four energizes the coil.
              $$\begin{aligned} Y = {} &AD + BE \\ &+ \overline C(AE + BD) \end{aligned}$$
        takeaway: Read a hard-wired network by listing every path, remembering that contacts conduct both ways.
      - id: reversing-starter
        title: Button presses on a reversing starter
        skill: 5
        kind: chain
        variants:
          - {seq: 'Forward is pressed and released. Then Reverse is pressed and released.', key: fwd, one: 'F picks up and seals in, and its NC contact opens the R rung.', two: 'Reverse cannot energize R through that open interlock, and nothing in the F rung has opened.'}
          - {seq: 'Forward is pressed and released. Reverse is then held down while Stop is tapped, and afterward released.', key: rev, one: 'F picks up and seals in, and its NC contact opens the R rung.', two: 'Stop drops F, which recloses the interlock. When Stop recloses, the held Reverse button energizes R, which seals in.'}
          - {seq: 'Reverse is pressed and released. The overload contact then opens, and later resets by itself.', key: 'off', one: 'R picks up and seals in, and its NC contact opens the F rung.', two: 'The overload drops R and so opens its seal. When the overload resets, both buttons and both seals are open.'}
        prompt: |
          In the starter shown, each contact marked F or R belongs to the coil of that name. Fwd, Rev and Stop are momentary buttons, and OL is the overload contact. Both coils start off.

          @{seq} What is the final state?
        figures:
          - alt: Closed Stop and OL contacts feed two rungs. In one, the Fwd button, paralleled by an open F contact, leads through a closed R contact to coil F. In the other, the Rev button, paralleled by an open R contact, leads through a closed F contact to coil R.
            circuit: |
              terminal 2,-1 L1 [right]
              switch-closed 1,-1 2,-1 Stop
              switch-closed 0,-1 1,-1 OL
              wire 0,-1 0,2.25
              switch 0,0 1,0 Fwd [above]
              switch-closed 1,0 2,0 R [above]
              Z 2,0 3,0 Coil F [above]
              switch 0,0.75 1,0.75 F [above]
              wire 1,0.75 1,0
              switch 0,1.5 1,1.5 Rev [above]
              switch-closed 1,1.5 2,1.5 F [above]
              Z 2,1.5 3,1.5 Coil R [above]
              switch 0,2.25 1,2.25 R [above]
              wire 1,2.25 1,1.5
              wire 3,0 3,2.25
              terminal 3,2.25 L2 [left]
        choice:
          pick: key
          options:
            - id: fwd
              text: F is on and R is off
              why: F stays on only through its own seal, and nothing here leaves that seal closed.
            - id: rev
              text: R is on and F is off
              why: R needs its button or its seal closed at a time when Stop, OL and the F interlock are all closed.
            - id: 'off'
              text: F and R are both off
              why: A coil that has sealed in stays on until Stop or OL opens again. Pressing or releasing a direction button does not drop it.
            - id: both
              text: F and R are both on
              why: Each coil opens the other's rung, so they cannot both be energized.
        steps:
          - title: Follow the opening button press
            text: |
              @{one}
          - title: Carry that state into the next event
            text: |
              @{two}
          - title: See what holds with every button released
            text: |
              Only a seal can keep a coil on now. @{key == "off" ? "Neither is closed, so the motor waits for an operator." : key == "fwd" ? "The F seal is still closed, so the motor keeps running forward." : "The R seal is closed, so the motor runs in reverse."}
        takeaway: Trace a control circuit one event at a time, carrying each coil's sealed state forward.
      - id: starter-fault-finding
        title: Diagnosing a starter from its symptom
        skill: 5
        kind: chain
        variants:
          - {sym: 'The motor runs only while Start is held down.', key: seal, works: 'Holding Start energizes the coil, so Stop, OL, Start and the coil all conduct.', left: 'Releasing Start should hand the current to the M contact. The coil drops, so that path is open.'}
          - {sym: 'The motor starts by itself whenever control power is applied. It halts while Stop is held, and restarts on release.', key: start, works: 'Stop can still drop the coil, so Stop opens properly and the contactor is free to move.', left: 'With the contactor dropped out and no button pressed, current still gets past Start, so something bridges it.'}
          - {sym: 'Nothing happens when Start is held down. A voltmeter then shows full control voltage across OL and none across the coil.', key: ol, works: 'Full voltage reaches OL, so Stop, Start and the coil form an unbroken path to it.', left: 'A closed contact has almost no voltage across it. The whole supply appears across the one open point, which is OL.'}
        prompt: |
          The three-wire circuit shown controls a motor contactor M. It has one fault.

          @{sym} Which fault explains this?
        figures:
          - alt: Closed Stop, open Start, coil M and closed overload contact OL are in series. An open M contact is in parallel with Start.
            circuit: |
              terminal 0,0 L1 [above]
              switch-closed 0,0 1,0 Stop [below]
              switch 1,0 2,0 Start
              Z 2,0 3,0 Coil M
              switch-closed 3,0 3,1 OL [left]
              terminal 3,1 L2 [below]
              wire 1,0 1,0.75
              switch 1,0.75 2,0.75 M [below]
              wire 2,0.75 2,0
        choice:
          pick: key
          options:
            - id: seal
              text: The M contact fails to close
              why: With no seal, the motor would run for just as long as Start was held.
            - id: start
              text: The Start button is shorted
              why: A shorted Start would run the motor whenever power was on and Stop was released.
            - id: ol
              text: The overload contact is open
              why: An open overload contact would keep the motor from running at all.
            - id: stop
              text: The Stop button is shorted
              why: With Stop shorted, the motor would start normally and then ignore the Stop button.
        steps:
          - title: Use the symptom to clear the healthy parts
            text: |
              @{works}
          - title: Examine the part that is left
            text: |
              @{left}
          - title: Confirm it with a measurement
            text: |
              @{key == "seal" ? "With power off and the contactor pushed in by hand, the M contact would still measure open." : key == "start" ? "With power off and the button released, Start would still measure near zero ohms." : "With power off, OL would measure open. Find why it tripped before resetting it."}
        takeaway: Whatever still works clears the parts in its path, and the fault lies in what is left.
      - id: plc-fail-safe-inputs
        title: Programming a pump with fail-safe inputs
        skill: 6
        kind: chain
        prompt: |
          A PLC input is 1 when its field contact is closed. A pump has these inputs:

          - $G$, a normally open Start button
          - $S$, a normally closed Stop button
          - $P$ and $Q$, two pressure switches that each **open** on low suction

          Output $M$ must start on Start and seal in. It must be off whenever Stop is pressed or **both** switches report low suction. Which rung does this?
        choice:
          right: $M = (G + M)\,S\,(P + Q)$
          wrong:
            - text: $M = (G + M)\,S\,P\,Q$
              why: That stops the pump when either switch opens. It should take both.
            - text: $M = (G + M)\,\overline S\,(\overline P + \overline Q)$
              why: That would suit contacts that close to stop. These inputs are 1 when all is well.
            - text: $M = G + M\,S\,(P + Q)$
              why: That lets a held Start button override both Stop and the suction trip.
        steps:
          - title: Write the stopping condition in input bits
            text: |
              Pressing Stop opens its contact, giving $\overline S$. Both switches open gives $\overline P \cdot \overline Q$. Either must stop the pump.
              $$\text{stop} = \overline S + \overline P \cdot \overline Q$$
          - title: Invert it to get the permission to run
            text: |
              By De Morgan's laws, the sum becomes a product and the product a sum.
              $$\text{permit} = S\,(P + Q)$$
          - title: Put the permission in series with the start and seal
            text: |
              It must interrupt the Start path as well as the seal, so it multiplies both.
              $$M = (G + M)\,S\,(P + Q)$$
        takeaway: A normally closed field contact reads as 1 when healthy, so it enters the run logic without a bar.
      - id: cascaded-timers
        title: Run time of a fan on two timers
        skill: 5
        kind: chain
        variants:
          - {a: 5, b: 12, t1: 20, t2: 24, t3: 27, t4: 36, t5: 50}
          - {a: 8, b: 15, t1: 30, t2: 34, t3: 39, t4: 42, t5: 60}
          - {a: 4, b: 10, t1: 15, t2: 18, t3: 21, t4: 28, t5: 45}
        let:
          A: t1 + b - a
          B: t5 + b - t4 - a
        prompt: |
          A gas sensor drives an **on-delay** timer set to @{a} s, which resets whenever its input drops. That timer's NO contact drives an **off-delay** timer set to @{b} s, whose NO contact runs a fan. Everything is off before time 0.

          The sensor is on from 0 to @{t1} s, from @{t2} to @{t3} s, and from @{t4} to @{t5} s. For how long does the fan run in all?
        number:
          answer: A + B
          unit: s
          slips:
            - value: t5 + b - a
              why: That keeps the fan on throughout. The short middle pulse never gets past the on-delay, so the fan stops for a while.
            - value: A + B - 2 * b
              why: That is how long the on-delay contact is closed. The fan runs on after each opening.
        verify: 'inp(t) = (t > 0 and t < t1) or (t > t2 and t < t3) or (t > t4 and t < t5); nx(s, c) = [c, c > a ? 0 : s[2] + 1, s[3] + ((c > a or s[2] < b) ? 1 : 0)]; z = iterate(f(s, k) = nx(s, inp(k - 0.5) ? s[1] + 1 : 0), [0, 1000, 0], 120); answer == z[3]'
        steps:
          - title: Pass the sensor's pulses through the on-delay
            text: |
              Each pulse loses its opening @{a} s. The middle one lasts only @{t3 - t2} s and never times out. So the contact is closed from @{a} to @{t1} s, and from @{t4 + a} to @{t5} s.
          - title: Stretch each closure by the off-delay
            text: |
              The fan runs on until @{t1 + b} s. That is before the next closure at @{t4 + a} s, so it stops and restarts. Its second run ends at @{t5 + b} s.
          - title: Add the two runs
            text: |
              They do not overlap, so their lengths add.
              $$(@{t1 + b} - @{a}) + (@{t5 + b} - @{t4 + a}) = @{A + B}\ \text{s}$$
        takeaway: An on-delay timer ignores short pulses, and an off-delay timer stretches the ones that get through.
