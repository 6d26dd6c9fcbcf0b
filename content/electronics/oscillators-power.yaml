skills:
  - Find a sine oscillator's frequency and the gain that starts it
  - Find the thresholds of a Schmitt trigger
  - Find the frequency and duty cycle of an astable timer
  - Compare the losses of linear and switching regulators
  - Find the efficiency of class A and class B stages
  - Size a heat sink from power and thermal resistance
lessons:
  - id: positive-feedback
    title: Oscillators and Triggers
    cards:
      - title: A loop that feeds itself
        text: |
          A circuit oscillates at the frequency where a signal returns around its loop **in phase**, provided that the loop gain there is at least 1.

          A **Wien bridge** feeds back through a series RC arm $Z_s$ and a parallel RC arm $Z_p$. The fraction returned is $1/(1 + Z_s/Z_p)$. With equal parts, it is real at
          $$f = \frac{1}{2\pi RC}$$
          and equals one third. The noninverting amplifier therefore needs a gain of 3, and slightly more to start.
      - title: An LC tank with a tap
        text: |
          A **Colpitts** oscillator has an inductor across two capacitors, whose junction is a signal ground. The tank's current circulates through both, so they act in **series**:
          $$f = \frac{1}{2\pi\sqrt{LC_s}}$$
          $$C_s = \frac{C_1C_2}{C_1 + C_2}$$
          The tank's two ends swing in opposite directions, so an inverting stage completes the loop. Two 2 nF capacitors make 1 nF, which resonates with 1 mH at about 159 kHz.
      - title: Two thresholds
        text: |
          A **Schmitt trigger** is a comparator with resistive feedback to its **noninverting** input. Its output rests at one limit or the other, and flips when the two inputs become equal. Solve for that moment once for each output level.

          Here the output is ±10 V, and a fifth of it is fed back. The input must rise past +2 V to send the output low, and fall past −2 V to send it high again. The 4 V gap is the **hysteresis**.
        figures:
          - alt: The input drives a comparator's inverting terminal. Its output returns to the noninverting terminal through 40 kilohms, with 10 kilohms from there to ground.
            circuit: |
              terminal 0.25,0 v_i
              wire 0.25,0 1,0
              opamp 1,0.25
              wire 1,0.5 1,1.25
              R 1,1.25 2,1.25 40 kΩ [below]
              R 1,1.25 1,2.25 10 kΩ [left]
              ground 1,2.25
              wire 2,1.25 2,0.25 2.5,0.25
              terminal 2.5,0.25 v_o
    problems:
      - id: colpitts-frequency
        title: Frequency of a Colpitts tank
        skill: 1
        variants:
          - {L: 10, A: 300, B: 600}
          - {L: 2.2, A: 100, B: 400}
          - {L: 47, A: 200, B: 600}
        let:
          C: A * B / (A + B)
          F: 1000 / (2 * pi * sqrt(L * C))
        prompt: |
          This tank is connected between the collector and base of a Colpitts oscillator. Ignoring the transistor's capacitances and loading, at what frequency does it oscillate?
        figures:
          - alt: An inductor of @{L} microhenries joins the collector terminal to the base terminal. The collector has @{A} picofarads to ground, and the base has @{B} picofarads.
            circuit: |
              terminal 0,0 C
              wire 0,0 0.75,0
              L 0.75,0 2,0 @{L} μH
              wire 2,0 2.75,0
              terminal 2.75,0 B
              C 0.75,0 0.75,1 @{A} pF [left]
              C 2,0 2,1 @{B} pF [right]
              wire 0.75,1 2,1
              ground 1.5,1
        number:
          answer: F
          decimals: 2
          unit: MHz
          slips:
            - value: F * sqrt(C / (A + B))
              why: That adds the capacitors. They share only one end, and the tank's current passes through them in series.
            - value: 2 * pi * F
              why: That is the angular frequency, in millions of radians per second.
        verify: w = 2e6 * pi * answer; near(w * L * 1e-6, 1e12 / (w * A) + 1e12 / (w * B))
        steps:
          - title: Follow the current around the tank
            text: |
              It runs through the inductor, down one capacitor and up the other, so the capacitors are in series.
              $$\frac{@{A} \times @{B}}{@{A} + @{B}} = @{C}\ \text{pF}$$
          - title: Find the tank's time scale
            text: |
              With microhenries and picofarads, $\sqrt{LC}$ is in nanoseconds.
              $$\sqrt{@{L} \times @{C}} \approx @{fix(sqrt(L * C), 2)}\ \text{ns}$$
          - title: Convert it to a frequency
            text: |
              One cycle lasts $2\pi$ times as long.
              $$f = \frac{1000}{2\pi(@{fix(sqrt(L * C), 2)})} \approx @{fix(F, 2)}\ \text{MHz}$$
        takeaway: A Colpitts tank resonates with its two capacitors in series.
      - id: trigger-with-memory
        title: Counting a trigger's transitions
        skill: 2
        variants:
          - {S: 12, P: 10, Q: 50, w: [-4, 3, -1, 4, -3, 1, -4], story: 'It goes low on the way up to 3 V, ignores the dip to −1 V, and goes high on the way down to −3 V. The rise to 1 V falls short.'}
          - {S: 10, P: 10, Q: 30, w: [-4, 1, -3, 4, -4, 3, -1], story: 'It ignores the rise to 1 V. It goes low on the way up to 4 V, high on the way down to −4 V, and low on the way up to 3 V. The last dip falls short.'}
          - {S: 14, P: 10, Q: 30, w: [-4, 3, -2, 4, -3, 2, -1], story: 'It ignores the rise to 3 V, and goes low on the way up to 4 V. No later dip is deep enough to send it back.'}
        let:
          T: S * P / (P + Q)
          n: 'iterate(f(s, k) = s + ((mod(s, 2) == 0 ? w[k] > T : w[k] < -T) ? 1 : 0), 0, 7)'
        prompt: |
          An inverting Schmitt trigger has output levels of ±@{S} V. Its noninverting input has @{Q} kΩ to the output and @{P} kΩ to ground. The output starts high. How many times does it switch during the input shown?
        figures:
          - alt: The input runs in straight lines through these voltages in turn, one each millisecond. @{w}.
            plot: |
              x 0..6 "t (ms)" step=1
              y -5..5 "Input (V)" step=1
              axes height=200
              line 0,@{w[1]} 1,@{w[2]} 2,@{w[3]} 3,@{w[4]} 4,@{w[5]} 5,@{w[6]} 6,@{w[7]}
        number:
          answer: n
          slips:
            - value: '6'
              why: That counts every zero crossing, as for a comparator without hysteresis.
        verify: 'move(s, k) = sign(s[1] * P / (P + Q) - w[k]) * S == s[1] ? s : [-s[1], s[2] + 1]; answer == iterate(move, [S, 0], 7)[2]'
        steps:
          - title: Find the two thresholds
            text: |
              The divider returns part of the output, with the output's own sign.
              $$@{S} \times \frac{@{P}}{@{P} + @{Q}} = @{T}\ \text{V}$$
          - title: Note which threshold is in force
            text: |
              While the output is high, only a rise past +@{T} V matters. Once it is low, only a fall past −@{T} V does.
          - title: Walk along the waveform
            text: |
              @{story} That makes @{plural(n, "transition")}.
        takeaway: After a Schmitt trigger switches, it ignores everything until the input reaches the opposite threshold.
      - id: wien-design
        title: Two resistors for a Wien oscillator
        skill: 1
        kind: chain
        variants:
          - {f: 1.0, C: 10, G: 10}
          - {f: 5.0, C: 4.7, G: 7.5}
          - {f: 0.40, C: 22, G: 12}
        let:
          R: 1000 / (2 * pi * f * C)
        prompt: |
          A Wien-bridge oscillator must run at @{f} kHz, with equal resistors $R$ and equal @{C} nF capacitors in its two arms. Its ideal noninverting amplifier has @{G} kΩ from the inverting input to ground. What are $R$ and the feedback resistance $R_f$ at which oscillation is just sustained?
        choice:
          show: '$R$ = @{fix(it[1], 1)} kΩ, $R_f$ = @{it[2]} kΩ'
          right: {value: '[R, 2 * G]'}
          wrong:
            - value: '[R, 3 * G]'
              why: That makes the resistor ratio 3. A noninverting amplifier's gain is one more than the ratio.
            - value: '[2 * pi * R, 2 * G]'
              why: That sets $1/(RC)$ equal to the frequency in hertz, without the $2\pi$.
            - value: '[2 * pi * R, 3 * G]'
              why: That leaves out both the $2\pi$ in the frequency and the 1 in the amplifier's gain.
        verify: 'z = 1000 / (2i * pi * f * C); near(circuit([["V",1,0,1+answer[2]/G], ["Z",1,2,answer[1]+z], ["R",2,0,answer[1]], ["Z",2,0,z]]).v[2], 1)'
        steps:
          - title: Put the zero phase shift at the wanted frequency
            text: |
              That happens where each capacitor's reactance equals $R$. With kHz and nF,
              $$R = \frac{1000}{2\pi(@{f})(@{C})} \approx @{fix(R, 1)}\ \text{k}\Omega$$
          - title: Find the gain that makes up the network's loss
            text: |
              At that frequency the series arm has twice the impedance of the parallel arm. A third of the output returns, so the gain must be 3.
          - title: Set the amplifier to that gain
            text: |
              Since the gain is $1 + R_f/R_1$, the ratio must be 2.
              $$R_f = 2 \times @{G} = @{2 * G}\ \text{k}\Omega$$
        takeaway: An oscillator's phase condition sets its frequency, and its network's loss there sets the gain.
      - id: noninverting-trigger
        title: Thresholds on a single supply
        skill: 2
        kind: chain
        variants:
          - {H: 5.0, V: 2.0, P: 10, Q: 50}
          - {H: 12, V: 4.0, P: 10, Q: 40}
          - {H: 3.3, V: 1.2, P: 20, Q: 100}
        let:
          k: P / Q
          U: V * (1 + k)
          L: U - H * k
        prompt: |
          The ideal comparator's output is either 0 V or @{H} V. At what two input voltages does it switch?
        figures:
          - alt: The input reaches the noninverting terminal through @{P} kilohms, and the output returns to it through @{Q} kilohms. The inverting terminal is held at @{V} volts.
            circuit: |
              terminal 0,0 v_i
              R 0,0 1.25,0 @{P} kΩ [above]
              opamp 1.25,0.25 [flip]
              wire 0.75,0.5 1.25,0.5
              terminal 0.75,0.5 +@{V} V
              wire 1.25,0 1.25,-0.5
              R 1.25,-0.5 2.25,-0.5 @{Q} kΩ
              wire 2.25,-0.5 2.25,0.25 2.75,0.25
              terminal 2.75,0.25 v_o
        choice:
          show: '@{fix(it[1], 2)} V and @{fix(it[2], 2)} V'
          right: {value: '[L, U]'}
          wrong:
            - value: '[V - H * k / 2, V + H * k / 2]'
              why: That centers the hysteresis on the reference, which holds only if the reference is midway between the output levels.
            - value: '[V * Q / (P + Q), (V * Q + H * P) / (P + Q)]'
              why: Those belong to the inverting circuit, with the input and the reference swapped.
            - value: '[V - H * k, V]'
              why: That has no current in the feedback resistor when the output is 0 V, but its other end is at the reference voltage.
        verify: 'node(u, w) = circuit([["V",1,0,u], ["R",1,2,P], ["R",2,3,Q], ["V",3,0,w]]).v[2]; near(node(answer[1], H), V) and near(node(answer[2], 0), V)'
        steps:
          - title: State what is true at the moment of switching
            text: |
              The noninverting terminal is passing @{V} V. It draws nothing, so one current flows through both resistors, and their drops are in the ratio $@{P}/@{Q} = @{k}$.
          - title: Solve with the output low
            text: |
              The feedback resistor has @{V} V across it and pulls the terminal down, so the input must be above the reference.
              $$@{V} + @{k} \times @{V} = @{fix(U, 2)}\ \text{V}$$
          - title: Solve with the output high
            text: |
              It now has @{H - V} V across it and pulls the terminal up, so the input must be below the reference.
              $$@{V} - @{k} \times @{H - V} = @{fix(L, 2)}\ \text{V}$$
        takeaway: Find each threshold by setting the comparator's inputs equal with the output still at its old level.
      - id: unequal-wien
        title: Starting gain with unequal arms
        skill: 1
        kind: chain
        variants:
          - {A: 15, B: 10, P: 10, Q: 30}
          - {A: 5.0, B: 10, P: 20, Q: 5.0}
          - {A: 30, B: 10, P: 20, Q: 10}
        prompt: |
          This network takes the output $v_o$ of an ideal noninverting amplifier, and returns $v_f$ to its input. What gain does the amplifier need for oscillation to be just sustained?
        figures:
          - alt: From the amplifier's output, @{A} kilohms and @{P} nanofarads in series lead to its input. From there, @{B} kilohms and @{Q} nanofarads in parallel lead to ground.
            circuit: |
              terminal 0,0 v_o
              R 0,0 1,0 @{A} kΩ
              C 1,0 1.75,0 @{P} nF
              R 1.75,0 1.75,1 @{B} kΩ [left]
              wire 1.75,0 2.75,0
              C 2.25,0 2.25,1 @{Q} nF [right]
              terminal 2.75,0 v_f
              wire 1.75,1 2.25,1
              ground 2,1
        number:
          answer: 1 + A / B + Q / P
          decimals: 2
          unit: V/V
          slips:
            - value: '3'
              why: A gain of 3 is the result for equal resistors and equal capacitors.
            - value: 1 + A / B + P / Q
              why: That has the capacitor ratio upside down. A larger shunt capacitor loses more of the signal.
            - value: 1 + A / B
              why: That counts only the resistors. The two capacitors divide the signal as well.
        verify: 'h(w) = 1 / (1 + (A + 1 / (1i * w * P)) / parallel(B, 1 / (1i * w * Q))); near(answer * re(h(root(f(w) = im(h(w)), 1e-4, 0.1))), 1, 1e-5)'
        steps:
          - title: Write the gain that cancels the divider
            text: |
              The network returns $Z_p/(Z_s + Z_p)$, where $s$ marks the series arm and $p$ the parallel one. A loop gain of 1 needs
              $$A = 1 + \frac{Z_s}{Z_p}$$
          - title: Multiply out the ratio
            text: |
              It is $R_s + 1/(j\omega C_s)$ times $1/R_p + j\omega C_p$.
              $$\begin{aligned} \frac{Z_s}{Z_p} &= \frac{R_s}{R_p} + \frac{C_p}{C_s} \\ &+ j\left(\omega R_sC_p - \frac{1}{\omega R_pC_s}\right) \end{aligned}$$
          - title: Keep what is left at zero phase shift
            text: |
              The circuit oscillates where the imaginary part vanishes, so only the real terms set the gain.
              $$A = 1 + \frac{@{A}}{@{B}} + \frac{@{Q}}{@{P}} = @{1 + A / B + Q / P}$$
        takeaway: Set the loop gain's imaginary part to zero for the frequency, and its real part to one for the gain.
  - id: timers-and-regulators
    title: Timers and Regulators
    cards:
      - title: The 555 as an oscillator
        text: |
          An astable 555 timer keeps its capacitor between one third and two thirds of the supply. The output is **high** while it charges through $R_A + R_B$. The output is **low** while the discharge pin drains it through $R_B$ alone.

          Each stage lasts $RC$ times the natural logarithm of the starting gap over the final gap, measured to the voltage that the capacitor is heading for. Here both gaps halve, so
          $$t_H = 0.693(R_A + R_B)C$$
          $$t_L = 0.693R_BC$$
          The **duty cycle** is the fraction of time spent high.
        figures:
          - alt: R A, R B and C are in series from the supply to ground. The discharge pin joins the two resistors, and the threshold and trigger pins watch the capacitor.
            circuit: |
              rail 0.5,0 V_{CC}
              R 0.5,0 0.5,1 R_A [left]
              R 0.5,1 0.5,2 R_B [left]
              C 0.5,2 0.5,3 C [left]
              ground 0.5,3
              box 1.25,0.5 2.75,2.5
              wire 0.5,1 1.25,1
              pin 1.25,1 DIS
              wire 0.5,2 1.25,2
              pin 1.25,2 THR, TRIG
              pin 2.75,1.5 OUT [unused]
      - title: Burn the difference or convert it
        text: |
          A **linear** regulator passes the load's current straight from its input, and turns the surplus voltage into heat:
          $$P_\text{loss} = (V_\text{in} - V_\text{out})I_L$$
          Any **quiescent** current that it uses itself falls through the whole input voltage.

          A **switching** regulator converts power, drawing $P_\text{out}/\eta$ at efficiency $\eta$. Stepping down, it can take less current than it delivers.

          To supply 4 V at 1 A from 10 V, a linear regulator draws 1 A and wastes 6 W. A switcher at 80% draws 0.5 A and wastes 1 W.
    problems:
      - id: timer-cycle
        title: One cycle of an astable timer
        skill: 3
        kind: recall
        prompt: |
          The output of a running astable 555 timer has just gone high. Order what happens from then until it goes high again.
        order:
          - text: The capacitor charges through both resistors
            why: With the output high, the discharge transistor is off and current comes from the supply.
          - text: The capacitor reaches two thirds of the supply
            why: Charging carries it up to the upper comparator's level.
          - text: The discharge transistor turns on
            why: The upper comparator resets the latch, which also sends the output low.
          - text: The capacitor drains through one resistor
            why: The transistor grounds the junction of the two resistors.
          - text: The capacitor reaches one third of the supply
            why: Draining brings it down to the lower comparator's level, which sets the latch again.
        steps:
          - title: Link the output to the discharge pin
            text: |
              One latch controls both. While the output is high, the discharge pin is open, so the capacitor climbs toward the supply.
          - title: Find what ends the climb
            text: |
              At two thirds of the supply, the threshold comparator resets the latch. The discharge pin then grounds the point between the resistors.
          - title: Find what ends the fall
            text: |
              The capacitor empties through the lower resistor alone, until the trigger comparator sets the latch at one third of the supply.
        takeaway: A 555 charges its capacitor through two resistors and discharges it through one.
      - id: heat-saved-by-switcher
        title: Heat saved by changing regulators
        skill: 4
        variants:
          - {V: 12, U: 5.0, I: 0.90, q: 10, n: 90}
          - {V: 24, U: 12, I: 0.50, q: 5, n: 80}
          - {V: 9.0, U: 3.3, I: 1.6, q: 20, n: 88}
        let:
          A: (V - U) * I + V * q / 1000
          P: U * I
          B: P * (100 / n - 1)
        prompt: |
          A linear regulator supplies @{U} V at @{I} A from @{V} V, and also passes a quiescent @{q} mA from its input to ground. It is replaced by a switching regulator with an overall efficiency of @{n}%. How much less power is lost as heat?
        number:
          answer: A - B
          decimals: 2
          unit: W
          slips:
            - value: A - B - V * q / 1000
              why: That leaves out the quiescent current, which falls through the whole input voltage.
            - value: A
              why: That is the linear regulator's whole loss. The switcher still loses a little.
        verify: near((V * (I + q / 1000) - answer) * n / 100, U * I)
        steps:
          - title: Total the linear regulator's loss
            text: |
              The load's current falls through @{V - U} V, and the quiescent current through all @{V} V.
              $$@{V - U}(@{I}) + @{V}(@{q / 1000}) = @{A}\ \text{W}$$
          - title: Find the switcher's loss
            text: |
              The load takes @{P} W, which is @{n}% of what the switcher draws.
              $$\frac{@{P}}{@{n / 100}} - @{P} = @{B}\ \text{W}$$
          - title: Compare the two
            text: |
              The load gets the same power either way, so this is also the saving at the input.
              $$@{A} - @{B} = @{fix(A - B, 2)}\ \text{W}$$
        takeaway: A linear regulator's loss follows the voltage that it drops, and a switcher's follows the power that it delivers.
      - id: timer-for-duty
        title: Timer resistor for a set duty cycle
        skill: 3
        kind: chain
        variants:
          - {f: 1.0, D: 75, C: 47}
          - {f: 5.0, D: 60, C: 10}
          - {f: 2.0, D: 80, C: 22}
        let:
          H: 10 * D / f
          L: 10 * (100 - D) / f
          k: log(2) * C
        prompt: |
          An astable 555 charges a @{C} nF capacitor through $R_A$ and $R_B$, and discharges it through $R_B$, between one third and two thirds of the supply. It must run at @{f} kHz with its output high @{D}% of the time. What must $R_A$ be?
        number:
          answer: (H - L) / k
          decimals: 1
          unit: kΩ
          slips:
            - value: H / k
              why: That is the whole charging resistance, $R_A + R_B$.
            - value: L / k
              why: That is $R_B$, which sets the low time.
            - value: (H - L) / C
              why: That makes each stage one whole time constant. It lasts only 0.693 of one.
        verify: b = root(g(r) = 2 / 3 * exp(-10 * (100 - D) / f / (r * C)) - 1 / 3, 0.5, 100); near(ode(h(t, y) = (1 - y) / ((answer + b) * C), 0, 1 / 3, 10 * D / f), 2 / 3, 1e-4)
        steps:
          - title: Split the period into its two stages
            text: |
              One cycle lasts @{1000 / f} μs. The output is high for @{H} μs while the capacitor charges, and low for @{L} μs.
          - title: Use the stage that has only one resistor
            text: |
              The low time is $0.693R_BC$, and microseconds over nanofarads gives kilohms.
              $$R_B = \frac{@{L}}{0.693 \times @{C}} \approx @{fix(L / k, 2)}\ \text{k}\Omega$$
          - title: Get the other resistor from the high time
            text: |
              Charging uses both resistors.
              $$\frac{@{H}}{0.693 \times @{C}} \approx @{fix(H / k, 2)}\ \text{k}\Omega$$
              Taking away $R_B$ leaves @{fix((H - L) / k, 1)} kΩ for $R_A$.
        takeaway: The low time fixes a 555's lower resistor, and the extra high time fixes the upper one.
      - id: battery-life-with-switcher
        title: Battery life with a switching regulator
        skill: 4
        kind: chain
        variants:
          - {V: 7.4, U: 3.3, h: 10, n: 90}
          - {V: 12, U: 5.0, h: 8.0, n: 85}
          - {V: 3.6, U: 3.3, h: 20, n: 80}
        let:
          a: U / V
          T: h * n / 100 / a
        prompt: |
          A battery that holds a steady @{V} V runs a @{U} V load for @{h} hours through a linear regulator with negligible quiescent current. How long would it run the same load through a switching regulator that is @{n}% efficient? The battery delivers the same total charge either way.
        number:
          answer: T
          decimals: 1
          unit: h
          slips:
            - value: h * n / 100
              why: That treats the linear regulator as lossless, but it wastes all the voltage that it drops.
            - value: h / a
              why: That treats the switching regulator as lossless.
            - value: h / a * 100 / n
              why: That divides the time by the efficiency. Losses draw more current and shorten the time.
        verify: draw = U * 0.1 / (n / 100) / V; near(draw * answer, 0.1 * h)
        steps:
          - title: Find the linear regulator's efficiency
            text: |
              Its input and output currents are equal, so its power ratio is its voltage ratio.
              $$\frac{@{U}}{@{V}} \approx @{fix(a, 4)}$$
          - title: Relate running time to efficiency
            text: |
              The battery holds a fixed energy and the load takes a fixed power. The time is therefore proportional to the share of the energy that reaches the load.
          - title: Scale the known time
            text: |
              $$@{h} \times \frac{@{n / 100}}{@{fix(a, 4)}} \approx @{fix(T, 1)}\ \text{h}$$
              @{T > h ? "With so much voltage to drop, the switcher wins easily." : "With so little voltage to drop, the linear regulator was the better choice."}
        takeaway: A switcher helps only when its efficiency beats the ratio of output to input voltage.
      - id: timer-with-control-voltage
        title: A timer with shifted thresholds
        skill: 3
        kind: chain
        variants:
          - {V: 5.0, U: 4.0, A: 10, B: 20, C: 10}
          - {V: 12, U: 5.0, A: 5.0, B: 15, C: 22}
          - {V: 9.0, U: 7.5, A: 12, B: 8.0, C: 47}
        let:
          H: (A + B) * C * log((V - U / 2) / (V - U))
          L: B * C * log(2)
        prompt: |
          An astable 555 on @{V} V charges @{C} nF through $R_A = @{A}$ kΩ and $R_B = @{B}$ kΩ, and discharges it toward 0 V through $R_B$. Its control pin is held at @{U} V, which moves the upper threshold to that voltage and the lower one to half of it. What is its frequency?
        number:
          answer: 1000 / (H + L)
          decimals: 2
          unit: kHz
          slips:
            - value: 1000 / ((A + 2 * B) * C * log(2))
              why: That is the frequency with the usual thresholds. The gap to the supply no longer halves during charging.
            - value: 1000 / H
              why: That counts only the charging time. The period includes the discharge too.
            - value: 1000 / ((A + B) * C * log(V / (V - U)) + L)
              why: That charges from 0 V, which happens only in the very first cycle.
        verify: low = root(g(t) = U * exp(-t / (B * C)) - U / 2, 0, 5000); near(ode(h(t, y) = (V - y) / ((A + B) * C), 0, U / 2, 1000 / answer - low), U, 1e-4)
        steps:
          - title: Find how the gap to the supply shrinks during charging
            text: |
              The capacitor climbs from @{U / 2} V to @{U} V while heading for @{V} V. The gap falls from @{V - U / 2} V to @{V - U} V.
          - title: Time the charging
            text: |
              The time constant $(R_A + R_B)C$ is @{(A + B) * C} μs.
              $$@{(A + B) * C}\ln\left(\frac{@{V - U / 2}}{@{V - U}}\right) \approx @{fix(H, 1)}\ \mu\text{s}$$
          - title: Time the discharge
            text: |
              The voltage still halves on its way toward zero, with $R_BC = @{B * C}$ μs.
              $$@{B * C}\ln(2) \approx @{fix(L, 1)}\ \mu\text{s}$$
          - title: Invert the period
            text: |
              One cycle is one charge and one discharge.
              $$\frac{1000}{@{fix(H, 1)} + @{fix(L, 1)}} \approx @{fix(1000 / (H + L), 2)}\ \text{kHz}$$
        takeaway: A 555's control voltage changes its high time but leaves its low time alone.
  - id: output-stages-and-heat
    title: Output Stages and Heat
    cards:
      - title: Class A idles at full power
        text: |
          Efficiency is the load's signal power over the power drawn from the supplies. A sine wave of peak $V_p$ gives a load
          $$P_L = \frac{V_p^2}{2R_L}$$
          A **class A** follower is biased by a constant current $I$, which must be at least the load's peak current. On supplies of $\pm V_{CC}$, it draws $2V_{CC}I$ whatever the signal. Even at full swing, its efficiency is only 25%.
      - title: Class B draws only what it needs
        text: |
          In **class B**, two transistors take turns, each for half of the cycle. Each supply delivers half-sine pulses that average $V_p/(\pi R_L)$, so together they give
          $$P_S = \frac{2V_{CC}V_p}{\pi R_L}$$
          The efficiency grows with the swing, up to 78.5%.

          The transistors dissipate $P_S - P_L$. That is greatest not at full output but at $V_p = 2V_{CC}/\pi$, where the efficiency is 50%.
        figures:
          - alt: An npn transistor from the positive supply and a pnp from the negative supply have their bases joined as the input and their emitters joined to the load.
            circuit: |
              rail 1.25,0 +V_{CC}
              NPN 1.25,0.5
              PNP 1.25,1.5
              wire 0.75,0.5 0.5,0.5 0.5,1.5 0.75,1.5
              wire 0,1 0.5,1
              terminal 0,1 v_i
              terminal 1.25,2 −V_{CC}
              wire 1.25,1 2.25,1
              R 2.25,1 2.25,2 R_L
              ground 2.25,2
      - title: Heat obeys an Ohm's law
        text: |
          Power flowing through a **thermal resistance** $\theta$, in °C/W, makes a temperature difference $P\theta$. From the junction, heat crosses to the case, then to the sink and then to the air, in series:
          $$T_J - T_A = P(\theta_{JC} + \theta_{CS} + \theta_{SA})$$
          With 10 W and a total of 6 °C/W, a junction runs 60 °C above the air.

          When devices share a sink, each one's own resistances carry only its own power, but the sink carries the total.
    problems:
      - id: sink-for-regulator
        title: Heat sink for a linear regulator
        skill: 6
        variants:
          - {V: 15, U: 5.0, I: 1.0, J: 125, A: 45, a: 3.0, b: 0.5}
          - {V: 20, U: 12, I: 1.5, J: 130, A: 40, a: 2.5, b: 1.0}
          - {V: 9.0, U: 5.0, I: 2.0, J: 110, A: 50, a: 4.0, b: 0.8}
        let:
          P: (V - U) * I
          T: (J - A) / P
        prompt: |
          A linear regulator supplies @{U} V at @{I} A from @{V} V, with negligible quiescent current. Its junction may reach @{J} °C in air at @{A} °C. It has @{a} °C/W from junction to case and @{b} °C/W from case to sink. What is the largest thermal resistance that the heat sink may have?
        number:
          answer: T - a - b
          decimals: 1
          unit: °C/W
          slips:
            - value: T
              why: That is the allowance for the whole path. The package and its mounting use part of it.
            - value: J / P - a - b
              why: That takes the air as 0 °C. Only the rise above the air drives the heat out.
            - value: (J - A) / (U * I) - a - b
              why: That uses the load's power. The regulator is heated by the voltage that it drops.
        verify: near(J, circuit([["I",0,1,V*I-U*I], ["R",1,2,a], ["R",2,3,b], ["R",3,4,answer], ["V",4,0,A]]).v[1])
        steps:
          - title: Find the heat to be removed
            text: |
              The load's current falls through the regulator's share of the voltage.
              $$(@{V} - @{U})(@{I}) = @{P}\ \text{W}$$
          - title: Find the total thermal resistance allowed
            text: |
              That power may lift the junction only to its limit.
              $$\frac{@{J} - @{A}}{@{P}} = @{T}$$
              This is in °C/W, from the junction all the way to the air.
          - title: Subtract the parts that are already fixed
            text: |
              The three resistances are in series, so the sink may have $@{T} - @{a} - @{b} = @{fix(T - a - b, 1)}$ °C/W.
        takeaway: Divide the allowed temperature rise by the power, and give the sink what the package leaves.
      - id: class-b-efficiency
        title: Efficiency of a push-pull stage
        skill: 5
        variants:
          - {V: 20, R: 8, P: 16}
          - {V: 18, R: 4, P: 18}
          - {V: 35, R: 8, P: 25}
        let:
          U: sqrt(2 * P * R)
          S: 2 * V * U / (pi * R)
        prompt: |
          An ideal class B stage on ±@{V} V delivers a sine wave with an average power of @{P} W to a load of @{R} Ω. What is its efficiency?
        choice:
          show: '@{fix(it, 1)}%'
          right: {value: 100 * P / S}
          wrong:
            - value: 25 * pi
              why: That is the efficiency when the output swings all the way to the supplies.
            - value: 100 * P / S / sqrt(2)
              why: That compares the rms output with the supply. The efficiency depends on the peak.
            - value: 100 * U / V
              why: That is the efficiency at the instant of the peak. It is lower over the rest of the cycle.
        verify: 'k = root(f(s) = R * s^2 * integrate(g(t) = sin(pi * t)^2, 0, 1) - P, 0, 10); near(answer / 100 * V * integrate(h(t) = k * sin(pi * t), 0, 1), P, 1e-5)'
        steps:
          - title: Find the output's peak
            text: |
              A sine wave gives the load $V_p^2/(2R_L)$.
              $$V_p = \sqrt{2 \times @{P} \times @{R}} = @{U}\ \text{V}$$
          - title: Find what the supplies deliver
            text: |
              Each gives half-sine pulses that peak at @{U / R} A, and so average that over $\pi$.
              $$P_S = 2 \times @{V} \times \frac{@{U / R}}{\pi} \approx @{fix(S, 2)}\ \text{W}$$
          - title: Take the load's share
            text: |
              The rest heats the two transistors.
              $$\frac{@{P}}{@{fix(S, 2)}} \approx @{fix(100 * P / S, 1)}\%$$
        takeaway: Class B efficiency is 78.5% times the fraction of the supply that the output reaches.
      - id: class-a-at-low-volume
        title: Efficiency of a follower below full swing
        skill: 5
        kind: chain
        variants:
          - {V: 12, M: 10, U: 6.0, R: 50}
          - {V: 15, M: 12, U: 9.0, R: 30}
          - {V: 10, M: 8.0, U: 5.0, R: 20}
        let:
          I: M / R
          P: U^2 / (2 * R)
          S: 2 * V * I
        prompt: |
          The class A follower's current $I$ is the least that lets its output swing to ±@{M} V. What is its efficiency while it delivers a sine wave of only @{U} V peak, centered on zero? Neglect base current.
        figures:
          - alt: An npn follower has its collector at plus @{V} volts. Its emitter has a constant current sink to minus @{V} volts and a @{R} ohm load to ground.
            circuit: |
              rail 1,0 +@{V} V
              NPN 1,0.5
              terminal 0.5,0.5 v_i
              I 1,1 1,2 I [left]
              terminal 1,2 −@{V} V
              wire 1,1 2,1
              R 2,1 2,2 @{R} Ω
              ground 2,2
        number:
          answer: 100 * P / S
          decimals: 1
          unit: '%'
          slips:
            - value: 200 * P / S
              why: That counts one supply. The bias current flows from the positive supply all the way to the negative one.
            - value: 25 * U / V
              why: That lets the bias current shrink with the signal. It stays at the value needed for @{M} V.
            - value: 25 * M / V
              why: That is the efficiency at the full swing of @{M} V.
        verify: near(answer / 100 * integrate(f(t) = V * (M / R + U * sin(t) / R) + V * M / R, 0, 2 * pi), integrate(g(t) = (U * sin(t))^2 / R, 0, 2 * pi))
        steps:
          - title: Find the bias current
            text: |
              At the negative peak the transistor just cuts off, and the current source alone pulls the load down.
              $$I = \frac{@{M}}{@{R}} = @{I}\ \text{A}$$
          - title: Find the power from the supplies
            text: |
              The signal current averages to zero, so each supply delivers an average of $I$.
              $$P_S = 2 \times @{V} \times @{I} = @{S}\ \text{W}$$
          - title: Compare the load's power with it
            text: |
              Only the load's power depends on the present signal.
              $$P_L = \frac{@{U}^2}{2 \times @{R}} = @{P}\ \text{W}$$
              $$\frac{@{P}}{@{S}} \approx @{fix(100 * P / S, 1)}\%$$
        takeaway: A class A stage draws constant power, so its efficiency falls with the square of the signal.
      - id: shared-heat-sink
        title: Two devices on one heat sink
        skill: 6
        kind: chain
        variants:
          - {P: 20, a: 1.5, Q: 10, b: 5.0, S: 1.5, A: 30}
          - {P: 25, a: 2.0, Q: 5.0, b: 6.0, S: 1.2, A: 35}
          - {P: 16, a: 1.0, Q: 8.0, b: 4.5, S: 2.0, A: 25}
        let:
          T: A + (P + Q) * S
          H: max(P * a, Q * b)
        prompt: |
          Two devices share a heat sink of @{S} °C/W in air at @{A} °C. The sink is at one temperature throughout. What is the temperature of the **hotter** junction?

          | Device | Power | Junction to sink |
          |---|---|---|
          | X | @{P} W | @{a} °C/W |
          | Y | @{Q} W | @{b} °C/W |
        number:
          answer: T + H
          decimals: 0
          unit: °C
          slips:
            - value: T + min(P * a, Q * b)
              why: That is the cooler junction. Compare each device's power times its own thermal resistance.
            - value: A + max(P * (a + S), Q * (b + S))
              why: That gives each device a sink to itself. The shared sink is warmed by both.
            - value: T + P * a + Q * b
              why: That stacks the two devices' rises. Each has its own separate path to the sink.
        verify: c = circuit([["I",0,1,P], ["I",0,2,Q], ["R",1,3,a], ["R",2,3,b], ["R",3,4,S], ["V",4,0,A]]); near(answer, max(c.v[1], c.v[2]))
        steps:
          - title: Start with the part that both share
            text: |
              All @{P + Q} W passes from the sink to the air, so in °C the sink is at
              $$@{A} + @{P + Q} \times @{S} = @{T}$$
          - title: Find each junction's rise above the sink
            text: |
              Each path carries only its own device's power. X rises by $@{P} \times @{a} = @{P * a}$ degrees, and Y by $@{Q} \times @{b} = @{Q * b}$.
          - title: Add the larger rise
            text: |
              @{P * a > Q * b ? "X is the hotter, despite its better path" : "Y is the hotter, despite its lower power"}. Its junction is at $@{T} + @{H} = @{T + H}$ °C.
        takeaway: Find a shared sink's temperature from the total power, and then climb to each junction separately.
      - id: class-b-worst-case-sink
        title: Heat sink for any volume setting
        skill: 6
        kind: chain
        variants:
          - {V: 30, R: 8, J: 125, A: 40, a: 2.5}
          - {V: 24, R: 4, J: 150, A: 45, a: 3.0}
          - {V: 18, R: 4, J: 120, A: 35, a: 4.0}
        let:
          U: 2 * V / pi
          P: U^2 / (2 * R)
          F: V^2 / R * (2 / pi - 0.5)
          T: J - a * P / 2
        prompt: |
          An ideal class B stage on ±@{V} V drives @{R} Ω with a sine wave of any amplitude up to the supplies. Its two transistors share one heat sink in air at @{A} °C. Each has @{a} °C/W from junction to sink, and a limit of @{J} °C. Using cycle-averaged power, what is the largest thermal resistance that the sink may have?
        number:
          answer: (T - A) / P
          decimals: 2
          unit: °C/W
          slips:
            - value: (J - A) / F - a / 2
              why: That designs for full output. The transistors run hotter at about 64% of full swing.
            - value: (J - A) / P - a
              why: That sends the power of both transistors through one junction's path. Each carries half.
            - value: 2 * (J - A) / P - a
              why: That is for a separate sink on each transistor. A shared one carries the heat of both.
        verify: 'heat(u) = integrate(g(t) = (V - u * sin(t)) * u * sin(t) / R, 0, pi) / (2 * pi); w = max(map(0:200, k(s) = heat(V * s / 200))); near(A + 2 * w * answer + w * a, J, 1e-3)'
        steps:
          - title: Find the amplitude that heats the transistors most
            text: |
              The supplies' power grows with $V_p$ and the load's with $V_p^2$. Their difference peaks at
              $$V_p = \frac{2 \times @{V}}{\pi} \approx @{fix(U, 2)}\ \text{V}$$
          - title: Find the heat at that amplitude
            text: |
              The efficiency there is 50%, so the pair dissipates as much as the load receives.
              $$\frac{@{fix(U, 2)}^2}{2 \times @{R}} \approx @{fix(P, 2)}\ \text{W}$$
          - title: Find how hot the sink may be
            text: |
              Each junction sends half of that through its own path. In °C,
              $$@{J} - @{fix(P / 2, 2)} \times @{a} \approx @{fix(T, 1)}$$
          - title: Size the sink for the total
            text: |
              It passes the heat of both transistors to the air. In °C/W,
              $$\frac{@{fix(T, 1)} - @{A}}{@{fix(P, 2)}} \approx @{fix((T - A) / P, 2)}$$
        takeaway: Size a class B heat sink for about two thirds of full swing, where the transistors run hottest.
