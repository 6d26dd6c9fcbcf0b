skills:
  - Find voltages and currents with the two ideal op-amp rules
  - Work out the gain of inverting and noninverting amplifiers
  - Analyze and design a summing amplifier
  - Choose the resistors of a difference amplifier
  - Follow a signal through cascaded stages and buffers
  - Tell when an op-amp saturates, and what follows
lessons:
  - id: ideal-op-amp
    title: The Ideal Op-Amp
    cards:
      - title: Two rules for the inputs
        text: |
          An ideal op-amp has unlimited gain. With **negative feedback**, a path from the output to the − input, it obeys two rules:

          1. No current enters either input.
          2. The output moves until both inputs are at the same voltage.

          So find the voltage at the + input, copy it to the − input, and write KCL there.

          The **output** does carry current, drawn from supplies that schematics usually leave out. Use KCL at the output only to find that current.
      - title: The inverting amplifier
        text: |
          The + input is grounded, so the − input sits at 0 V too: a **virtual ground**. The current $v_s/R_1$ cannot enter the op-amp, so it carries on through $R_f$, and the output ends up on the other side of zero.
          $$v_o = -\frac{R_f}{R_1}\,v_s$$
          With 1 V applied here, 0.5 mA flows through both resistors, and $v_o = -(0.5)(14) = -7$ V.
        figures:
          - alt: The input vs reaches the − input through R1, 2 kΩ. Rf, 14 kΩ, joins the − input to the output. The + input is grounded.
            circuit: |
              terminal 0,0 v_s
              R 0,0 1,0 R1 2 kΩ
              opamp 1,0.25
              ground 1,0.5
              wire 1,0 1,-0.5
              R 1,-0.5 2,-0.5 R_f 14 kΩ
              wire 2,-0.5 2,0.25 2.5,0.25
              terminal 2.5,0.25 v_o
      - title: The noninverting amplifier
        text: |
          Now the signal goes to the + input. The resistors form a divider that feeds a fraction of the output back, and the output rises until that fraction equals $v_+$.
          $$v_o = \left(1 + \frac{R_f}{R_1}\right)v_+$$
          The output keeps the input's sign, and the gain is never below 1. Here it is $1 + 14/2 = 8$.
        figures:
          - alt: The signal goes straight to the + input. Rf, 14 kΩ, joins the output to the − input, and R1, 2 kΩ, joins the − input to ground.
            circuit: |
              ground 0,0
              R 0,0 1,0 R1 2 kΩ
              opamp 1,0.25
              wire 1,0.5 0.75,0.5 0.75,0.75
              terminal 0.75,0.75 v_+
              wire 1,0 1,-0.5
              R 1,-0.5 2,-0.5 R_f 14 kΩ
              wire 2,-0.5 2,0.25 2.5,0.25
              terminal 2.5,0.25 v_o
    problems:
      - id: single-stage-output
        title: Output of a single stage
        skill: 2
        variants:
          - {vs: 0.5, R1: 10, Rf: 40}
          - {vs: -0.6, R1: 3, Rf: 15}
          - {vs: 0.8, R1: 2, Rf: 20}
        let:
          vo: -Rf / R1 * vs
        prompt: |
          The op-amp is ideal and unsaturated. What is $v_o$ when $v_s = @{vs}$ V?
        figures:
          - alt: The input vs reaches the − input through @{R1} kΩ, and @{Rf} kΩ joins the − input to the output. The + input is grounded.
            circuit: |
              terminal 0,0 v_s
              R 0,0 1,0 @{R1} kΩ
              opamp 1,0.25
              ground 1,0.5
              wire 1,0 1,-0.5
              R 1,-0.5 2,-0.5 @{Rf} kΩ
              wire 2,-0.5 2,0.25 2.5,0.25
              terminal 2.5,0.25 v_o
        choice:
          show: '$@{it}$ V'
          right: {value: vo}
          wrong:
            - value: -vo
              why: That loses the inversion. One current crosses both resistors with 0 V between them, so their outer ends have opposite signs.
            - value: (1 + Rf / R1) * vs
              why: That is the gain for a signal at the + input, which is grounded here.
            - value: -R1 / Rf * vs
              why: That has the resistor ratio upside down. The feedback resistor goes on top.
        verify: near(answer, circuit([["V",1,0,vs], ["R",1,2,R1], ["R",2,3,Rf], ["OPAMP",0,2,3]]).v[3])
        steps:
          - title: Find the voltage at the inverting input
            text: |
              Feedback holds it at the same voltage as the grounded + input, so the @{R1} kΩ resistor has all of $v_s$ across it.
          - title: Find the input current
            text: |
              Take rightward as positive. Volts over kilohms give milliamperes.
              $$I = \frac{@{vs} - 0}{@{R1}} = @{vs / R1}\ \text{mA}$$
          - title: Follow it through the feedback resistor
            text: |
              None enters the op-amp, so the output is 0 V minus this current's drop across @{Rf} kΩ.
              $$v_o = 0 - (@{vs / R1})(@{Rf}) = @{vo}\ \text{V}$$
        takeaway: In an inverting amplifier the input resistor sets a current, and the feedback resistor turns it back into a voltage.
      - id: current-to-voltage
        title: A sensor current and a reference
        skill: 1
        variants:
          - {Vr: 2.5, I: 20, Rf: 50}
          - {Vr: 1.5, I: 40, Rf: 100}
          - {Vr: 3, I: 5, Rf: 200}
        let:
          d: I * Rf / 1000
        prompt: |
          A light sensor acts as a @{I} μA current source. The op-amp is ideal and unsaturated. Find $v_o$.
        figures:
          - alt: A @{I} μA source points from ground into the node at the − input, and @{Rf} kΩ joins that node to the output. A source holds the + input at +@{Vr} V.
            circuit: |
              I 0,1.5 0,0 @{I} μA
              wire 0,0 1,0
              opamp 1,0.25
              wire 1,0.5 0.75,0.5
              V 0.75,1.5 0.75,0.5 @{Vr} V [right]
              wire 0,1.5 0.75,1.5
              ground 0.75,1.5
              wire 1,0 1,-0.5
              R 1,-0.5 2,-0.5 @{Rf} kΩ
              wire 2,-0.5 2,0.25 2.5,0.25
              terminal 2.5,0.25 v_o
        number:
          answer: Vr - d
          unit: V
          slips:
            - value: -d
              why: That puts the − input at 0 V. It follows the + input, which is at @{Vr} V here.
            - value: Vr + d
              why: That has the voltage rising along the current. It falls across the resistor, toward the output.
        verify: near(answer, circuit([["I",0,1,I / 1000], ["V",2,0,Vr], ["R",1,3,Rf], ["OPAMP",2,1,3]]).v[3])
        steps:
          - title: Copy the known input voltage to the other input
            text: |
              The resistor gives negative feedback, so the − input sits at the reference's @{Vr} V.
          - title: Trace where the sensor's current goes
            text: |
              It cannot enter the op-amp, so all @{I} μA flows to the right through the resistor.
              $$(@{I / 1000}\ \text{mA})(@{Rf}\ \text{k}\Omega) = @{d}\ \text{V}$$
          - title: Step from the input node to the output
            text: |
              Moving with the current, the voltage drops by that amount.
              $$v_o = @{Vr} - @{d} = @{Vr - d}\ \text{V}$$
        takeaway: The inverting input is a virtual ground only when the other input is grounded, and otherwise copies whatever is there.
      - id: divider-then-gain
        title: An amplifier fed through a divider
        skill: 2
        kind: chain
        variants:
          - {vs: 2, Ra: 10, Rb: 30, R1: 5, Rf: 20}
          - {vs: 3, Ra: 30, Rb: 20, R1: 4, Rf: 12}
          - {vs: 5, Ra: 40, Rb: 10, R1: 2, Rf: 16}
        let:
          vp: vs * Rb / (Ra + Rb)
          G: 1 + Rf / R1
        prompt: |
          Find $v_o$ for $v_s = @{vs}$ V. The op-amp is ideal and stays in its linear range.
        figures:
          - alt: The input vs reaches the + input through @{Ra} kΩ, and @{Rb} kΩ joins the + input to ground. The − input has @{Rf} kΩ to the output and @{R1} kΩ to ground.
            circuit: |
              terminal 0,0 v_s [above]
              R 0,0 1,0 @{Ra} kΩ
              R 1,0 1,1 @{Rb} kΩ [left]
              ground 1,1
              wire 1,0 1.5,0
              opamp 1.5,0.25 [flip]
              wire 1.5,0.5 1.5,1
              R 1.5,1 2.5,1 @{Rf} kΩ [below]
              R 1.5,1 1.5,2 @{R1} kΩ [left]
              ground 1.5,2
              wire 2.5,1 2.5,0.25 3,0.25
              terminal 3,0.25 v_o [above]
        number:
          answer: G * vp
          unit: V
          slips:
            - value: G * vs
              why: That amplifies $v_s$ itself. Only the divided voltage reaches the + input.
            - value: Rf / R1 * vp
              why: That is just the voltage across the feedback resistor. It sits on top of the @{vp} V at the − input.
        verify: near(answer, circuit([["V",1,0,vs], ["R",1,2,Ra], ["R",2,0,Rb], ["R",3,0,R1], ["R",3,4,Rf], ["OPAMP",2,3,4]]).v[4])
        steps:
          - title: Find the voltage that reaches the op-amp
            text: |
              The + input draws no current, so the input divider is unloaded.
              $$v_+ = @{vs} \times \frac{@{Rb}}{@{Ra} + @{Rb}} = @{vp}\ \text{V}$$
          - title: Find the current in the feedback divider
            text: |
              The − input is at @{vp} V too, which sets the current down to ground.
              $$I = \frac{@{vp}}{@{R1}} = @{vp / R1}\ \text{mA}$$
          - title: Climb to the output
            text: |
              That current comes from the output through the @{Rf} kΩ resistor.
              $$v_o = @{vp} + (@{vp / R1})(@{Rf}) = @{G * vp}\ \text{V}$$
              This is $v_+$ times the noninverting gain, $1 + @{Rf}/@{R1} = @{G}$.
        takeaway: The noninverting gain multiplies the voltage at the + input, which need not be the source voltage.
      - id: output-current
        title: Current at the output pin
        skill: 1
        kind: chain
        variants:
          - {vs: -1, R1: 2, Rf: 12, RL: 3}
          - {vs: 2, R1: 5, Rf: 20, RL: 2}
          - {vs: -1.5, R1: 1, Rf: 6, RL: 4.5}
        let:
          vo: -Rf / R1 * vs
          io: vo / RL + vo / Rf
        prompt: |
          The op-amp is ideal and unsaturated, and $v_s = @{vs}$ V. Find the current $i_o$ that flows out of its output pin.
        figures:
          - alt: An inverting amplifier has @{R1} kΩ at its input and @{Rf} kΩ as feedback. The current io leaves the output pin toward the node where the feedback resistor meets a grounded @{RL} kΩ load.
            circuit: |
              terminal 0,0 v_s [above]
              R 0,0 1,0 @{R1} kΩ
              opamp 1,0.25
              ground 1,0.5
              wire 1,0 1,-0.5
              R 1,-0.5 2.5,-0.5 @{Rf} kΩ
              wire 2,0.25 2.5,0.25
              wire 2.5,-0.5 2.5,0.25
              current 2,0.25 2.5,0.25 i_o [above]
              R 2.5,0.25 2.5,1.25 @{RL} kΩ [right]
              ground 2.5,1.25
        number:
          answer: io
          unit: mA
          slips:
            - value: vo / RL
              why: That is the load's current alone. The output pin also carries the feedback resistor's current.
            - value: '0'
              why: That applies the no-current rule to the output. It holds only for the two inputs.
            - value: vo / RL - vo / Rf
              why: That gives the two resistor currents opposite signs. Both resistors run from the output to 0 V.
        verify: near(answer, circuit([["V",1,0,vs], ["R",1,2,R1], ["R",2,3,Rf], ["R",3,0,RL], ["R",4,3,0], ["OPAMP",0,2,4]]).i[5])
        steps:
          - title: Find the output voltage before any output current
            text: |
              This is an inverting amplifier, and a load does not change an ideal op-amp's output.
              $$v_o = -\frac{@{Rf}}{@{R1}} \times @{par(vs)} = @{vo}\ \text{V}$$
          - title: Find the currents that leave the output node
            text: |
              The load ends at ground, and the feedback resistor ends at the virtual ground, so each has $v_o$ across it.
              $$i_L = \frac{@{vo}}{@{RL}} = @{vo / RL}\ \text{mA}$$
              $$i_f = \frac{@{vo}}{@{Rf}} = @{vo / Rf}\ \text{mA}$$
          - title: Let the op-amp provide both
            text: |
              KCL at the output node gives
              $$i_o = @{vo / RL} @{signed(vo / Rf)} = @{io}\ \text{mA}$$
              The sign says that the op-amp is @{io > 0 ? "pushing current out of" : "drawing current into"} its output pin.
        takeaway: An op-amp's output carries the load current plus the feedback current, and its supplies make that possible.
      - id: tee-feedback
        title: Feedback through a tee
        skill: 2
        kind: chain
        variants:
          - {R1: 10, R2: 20, R3: 2, R4: 30}
          - {R1: 20, R2: 100, R3: 5, R4: 40}
          - {R1: 5, R2: 15, R3: 3, R4: 20}
        let:
          Ia: 1 / R1
          a: R2 / R1
          Ib: a / R3
          G: -a - (Ia + Ib) * R4
        prompt: |
          The op-amp is ideal and unsaturated. What is the gain $v_o/v_s$, with its sign?
        figures:
          - alt: The input vs reaches the − input through @{R1} kΩ, and the + input is grounded. From the − input, @{R2} kΩ leads to node x. Node x has @{R3} kΩ to ground and @{R4} kΩ to the output.
            circuit: |
              terminal 0,0 v_s [above]
              R 0,0 1,0 @{R1} kΩ
              opamp 1,0.25
              ground 1,0.5
              wire 1,0 1,-1.25
              R 1,-1.25 2,-1.25 @{R2} kΩ
              label 2,-1.25 x [above]
              R 2,-1.25 2,-0.375 @{R3} kΩ [right]
              ground 2,-0.375
              R 2,-1.25 3,-1.25 @{R4} kΩ
              wire 3,-1.25 3,0.625
              wire 2,0.25 3,0.25
              terminal 3,0.625 v_o [left]
        number:
          answer: G
          slips:
            - value: -(R2 + R4) / R1
              why: That puts the two top resistors in series, but the @{R3} kΩ resistor adds current at x.
            - value: -a - Ib * R4
              why: That sends only the current from ground through the @{R4} kΩ resistor. The input current goes that way too.
        verify: near(answer, circuit([["V",1,0,1], ["R",1,2,R1], ["R",2,3,R2], ["R",3,0,R3], ["R",3,4,R4], ["OPAMP",0,2,4]]).v[4])
        steps:
          - title: Try a small input and follow its current
            text: |
              There is no single feedback resistor, so go back to the rules. Take $v_s = 0.1$ V. The − input is a virtual ground.
              $$I_1 = \frac{0.1}{@{R1}} = @{Ia / 10}\ \text{mA}$$
          - title: Find the voltage at the middle of the tee
            text: |
              That current continues from 0 V through the @{R2} kΩ resistor.
              $$v_x = -(@{Ia / 10})(@{R2}) = @{-a / 10}\ \text{V}$$
          - title: Collect the currents at that node
            text: |
              Node x is below ground, so current also flows up the @{R3} kΩ resistor. Both currents go on toward the output.
              $$I_2 = @{Ia / 10} + \frac{@{a / 10}}{@{R3}} = @{(Ia + Ib) / 10}\ \text{mA}$$
          - title: Reach the output and take the ratio
            text: |
              The voltage falls again across the @{R4} kΩ resistor.
              $$\begin{aligned} v_o &= @{-a / 10} - (@{(Ia + Ib) / 10})(@{R4}) \\ &= @{G / 10}\ \text{V} \end{aligned}$$
              The gain is $@{G / 10}/0.1 = @{G}$.
        takeaway: When no standard gain formula fits, start at the virtual ground and work node by node to the output.
  - id: sums-and-differences
    title: Sums and Differences
    cards:
      - title: Currents add at a virtual ground
        text: |
          Each input resistor ends at 0 V, so each input sets its own current, unaffected by the others. The currents join and flow through $R_f$.
          $$v_o = -R_f\left(\frac{v_1}{R_1} + \frac{v_2}{R_2}\right)$$
          With 1 V on 5 kΩ, 3 V on 10 kΩ and $R_f = 10$ kΩ, the output is $-10(0.2 + 0.3) = -5$ V. Holding one input at a fixed voltage shifts the whole output by a constant **offset**.
        figures:
          - alt: Inputs v1 and v2 reach the − input through R1 and R2. Rf is the feedback resistor, and the + input is grounded.
            circuit: |
              terminal 0,-0.5 v_1
              R 0,-0.5 1,-0.5 R1
              terminal 0,0 v_2
              R 0,0 1,0 R2 [below]
              opamp 1,0.25
              ground 1,0.5
              wire 1,0 1,-0.5
              R 1,-0.5 2,-0.5 R_f
              wire 2,-0.5 2,0.25 2.5,0.25
              terminal 2.5,0.25 v_o
      - title: Signals on both inputs
        text: |
          Use superposition. With $v_2$ grounded, $v_1$ sees an inverting amplifier. With $v_1$ grounded, whatever reaches the + input gets the noninverting gain.
          $$v_o = \left(1 + \frac{R_2}{R_1}\right)v_+ - \frac{R_2}{R_1}\,v_1$$
          The + input draws no current, so KCL among the resistors joined to it gives $v_+$. Here they form a divider.
          $$v_+ = \frac{R_4}{R_3 + R_4}\,v_2$$
        figures:
          - alt: Input v1 reaches the − input through R1, with R2 as feedback. Input v2 reaches the + input through R3, with R4 from there to ground.
            circuit: |
              terminal 0,0 v_1
              R 0,0 1,0 R1 [above]
              terminal 0,0.5 v_2
              R 0,0.5 1,0.5 R3 [below]
              opamp 1,0.25
              R 1,0.5 1,1.5 R4 [right]
              ground 1,1.5
              wire 1,0 1,-0.5
              R 1,-0.5 2,-0.5 R2
              wire 2,-0.5 2,0.25 2.5,0.25
              terminal 2.5,0.25 v_o
      - title: Matching ratios gives a pure difference
        text: |
          That circuit is a **difference amplifier** when both inputs get the same size of gain, so that any voltage common to them cancels. This needs equal ratios, $R_4/R_3 = R_2/R_1$, and then
          $$v_o = \frac{R_2}{R_1}\,(v_2 - v_1)$$
          With both ratios at 20, inputs of $v_1 = 3.0$ V and $v_2 = 3.1$ V give $20 \times 0.1 = 2$ V. The 3 V that they share has no effect.
    problems:
      - id: three-input-summer
        title: Three inputs, one output
        skill: 3
        variants:
          - {v1: 1, v2: -2, v3: 3, R1: 10, R2: 40, R3: 20, Rf: 30}
          - {v1: 0.5, v2: -3, v3: 2, R1: 5, R2: 10, R3: 25, Rf: 50}
          - {v1: 2, v2: -1, v3: 1.5, R1: 8, R2: 4, R3: 10, Rf: 20}
        let:
          S: v1 / R1 + v2 / R2 + v3 / R3
        prompt: |
          The inputs are $v_1 = @{v1}$ V, $v_2 = @{v2}$ V and $v_3 = @{v3}$ V. The op-amp is ideal and unsaturated. Find $v_o$.
        figures:
          - alt: Inputs v1, v2 and v3 reach the − input through @{R1} kΩ, @{R2} kΩ and @{R3} kΩ. The feedback resistor is @{Rf} kΩ, and the + input is grounded.
            circuit: |
              terminal 0,-0.625 v_1
              R 0,-0.625 1,-0.625 @{R1} kΩ [above]
              terminal 0,0 v_2
              R 0,0 1,0 @{R2} kΩ [above]
              terminal 0,0.625 v_3
              R 0,0.625 1,0.625 @{R3} kΩ [above]
              wire 1,-0.625 1,0.625
              wire 1,0 1.375,0
              opamp 1.375,0.25
              ground 1.375,0.5
              R 1,-0.625 2.375,-0.625 @{Rf} kΩ
              wire 2.375,-0.625 2.375,0.25 2.75,0.25
              terminal 2.75,0.25 v_o
        number:
          answer: -Rf * S
          unit: V
          slips:
            - value: Rf * S
              why: That misses the inversion. The output is 0 V minus the drop across the feedback resistor, so its sign is opposite to that of the net input current.
            - value: -Rf * (v1 / R1 - v2 / R2 + v3 / R3)
              why: That treats $v_2$ as positive. A negative input draws current away from the summing node.
        verify: near(answer, circuit([["V",1,0,v1], ["V",2,0,v2], ["V",3,0,v3], ["R",1,4,R1], ["R",2,4,R2], ["R",3,4,R3], ["R",4,5,Rf], ["OPAMP",0,4,5]]).v[5])
        steps:
          - title: Find the current from each input
            text: |
              All three resistors end at the virtual ground, so each has just its own input across it.
              $$\begin{aligned} i_1 &= @{v1}/@{R1} = @{v1 / R1}\ \text{mA} \\ i_2 &= @{v2}/@{R2} = @{v2 / R2}\ \text{mA} \\ i_3 &= @{v3}/@{R3} = @{v3 / R3}\ \text{mA} \end{aligned}$$
          - title: Add them at the summing node
            text: |
              The op-amp takes none, so the net current goes into the feedback resistor.
              $$@{v1 / R1} - @{-v2 / R2} + @{v3 / R3} = @{S}\ \text{mA}$$
          - title: Convert the sum to the output voltage
            text: |
              Start at 0 V and subtract the drop across the feedback resistor.
              $$v_o = -(@{S})(@{Rf}) = @{-Rf * S}\ \text{V}$$
        takeaway: A summing amplifier adds currents, so each input is weighted by the reciprocal of its own resistor.
      - id: difference-resistors
        title: Resistors for a pure difference
        skill: 4
        variants:
          - {G: 5, R1: 10, R3: 4}
          - {G: 4, R1: 6, R3: 20}
          - {G: 10, R1: 2, R3: 5}
        prompt: |
          The op-amp is ideal. Which resistors, in kilohms, make $v_o = @{G}(v_2 - v_1)$ for all inputs in its linear range?
        figures:
          - alt: Input v1 reaches the − input through @{R1} kΩ, with R2 as feedback. Input v2 reaches the + input through @{R3} kΩ, with R4 from there to ground.
            circuit: |
              terminal 0,0 v_1
              R 0,0 1,0 @{R1} kΩ [above]
              terminal 0,0.5 v_2
              R 0,0.5 1,0.5 @{R3} kΩ [below]
              opamp 1,0.25
              R 1,0.5 1,1.5 R4 [right]
              ground 1,1.5
              wire 1,0 1,-0.5
              R 1,-0.5 2,-0.5 R2
              wire 2,-0.5 2,0.25 2.5,0.25
              terminal 2.5,0.25 v_o
        choice:
          show: '$R_2 = @{it[1]}$, $R_4 = @{it[2]}$'
          right: {value: '[G * R1, G * R3]'}
          wrong:
            - value: '[G * R1, G * R1]'
              why: That makes $R_4$ equal to $R_2$, which works only when the two input resistors are equal. It is the ratios that must match.
            - value: '[(G - 1) * R1, (G - 1) * R3]'
              why: That takes the gain to be 1 plus the ratio. The divider cancels that extra 1, so these give a gain of @{G - 1}.
            - value: '[R1 / G, R3 / G]'
              why: That inverts both ratios, so the difference is divided by @{G}.
        verify: out(a, b) = circuit([["V",1,0,a], ["V",2,0,b], ["R",1,3,R1], ["R",3,5,answer[1]], ["R",2,4,R3], ["R",4,0,answer[2]], ["OPAMP",4,3,5]]).v[5]; near(out(1, 0), -G) and near(out(0, 1), G)
        steps:
          - title: Set the gain for the inverting side
            text: |
              With $v_2$ at zero this is an inverting amplifier, which must have a gain of $-@{G}$.
              $$R_2 = @{G} \times @{R1} = @{G * R1}\ \text{k}\Omega$$
          - title: Give the other side the same ratio
            text: |
              Equal inputs cancel only if $R_4$ is also @{G} times its own input resistor.
              $$R_4 = @{G} \times @{R3} = @{G * R3}\ \text{k}\Omega$$
          - title: Check the gain for the noninverting side
            text: |
              The input $v_2$ is divided, then multiplied by $1 + @{G} = @{G + 1}$.
              $$\frac{@{G * R3}}{@{R3} + @{G * R3}} \times @{G + 1} = @{G}$$
        takeaway: A difference amplifier needs equal resistor ratios on its two sides, and that ratio is its gain.
      - id: noninverting-summer
        title: Two signals at the noninverting input
        skill: 3
        kind: chain
        variants:
          - {v1: 1, v2: 3, Ra: 10, Rb: 30, R1: 5, Rf: 15}
          - {v1: 2, v2: 0.5, Ra: 10, Rb: 20, R1: 3, Rf: 12}
          - {v1: 0.5, v2: 3, Ra: 5, Rb: 20, R1: 2, Rf: 16}
        let:
          k: Rb / Ra
          vp: (k * v1 + v2) / (k + 1)
          G: 1 + Rf / R1
        prompt: |
          Here $v_1 = @{v1}$ V and $v_2 = @{v2}$ V. What is the output of the ideal, unsaturated op-amp?
        figures:
          - alt: Inputs v1 and v2 reach the + input through @{Ra} kΩ and @{Rb} kΩ. The − input has @{Rf} kΩ to the output and @{R1} kΩ to ground.
            circuit: |
              terminal 0,-0.625 v_1
              R 0,-0.625 1,-0.625 @{Ra} kΩ [above]
              terminal 0,0 v_2
              R 0,0 1,0 @{Rb} kΩ [above]
              wire 1,-0.625 1,0 1.25,0
              opamp 1.25,0.25 [flip]
              wire 1.25,0.5 1.25,1
              R 0.25,1 1.25,1 @{R1} kΩ [below]
              ground 0.25,1
              R 1.25,1 2.25,1 @{Rf} kΩ [below]
              wire 2.25,1 2.25,0.25 2.75,0.25
              terminal 2.75,0.25 v_o
        number:
          answer: G * vp
          unit: V
          slips:
            - value: G * (v1 + v2)
              why: That adds the inputs. The + input is not a virtual ground, and it settles between the two.
            - value: G * (v1 + k * v2) / (k + 1)
              why: That swaps the weights. The input with the smaller resistor pulls harder.
            - value: G * (v1 + v2) / 2
              why: That takes a plain average, which needs equal input resistors.
        verify: near(answer, circuit([["V",1,0,v1], ["V",2,0,v2], ["R",1,3,Ra], ["R",2,3,Rb], ["R",4,0,R1], ["R",4,5,Rf], ["OPAMP",3,4,5]]).v[5])
        steps:
          - title: Write KCL where the two inputs meet
            text: |
              Nothing enters the op-amp, so the current from one source flows on into the other.
              $$\frac{v_+ - @{v1}}{@{Ra}} + \frac{v_+ - @{v2}}{@{Rb}} = 0$$
          - title: Solve for that node's voltage
            text: |
              Multiply by @{Rb} and collect terms. The result is a weighted average of the inputs.
              $$@{k}(v_+ - @{v1}) + v_+ - @{v2} = 0$$
              $$v_+ = \frac{@{k * v1} + @{v2}}{@{k + 1}} = @{vp}\ \text{V}$$
          - title: Amplify the average
            text: |
              From the + input onward, this is an ordinary noninverting stage.
              $$v_o = \left(1 + \frac{@{Rf}}{@{R1}}\right)(@{vp}) = @{G * vp}\ \text{V}$$
        takeaway: Resistors that meet at the + input form a weighted average, which the stage then amplifies.
      - id: unequal-weights
        title: A difference with unequal weights
        skill: 4
        kind: chain
        variants:
          - {a: 2, b: 4, R1: 5, R3: 15}
          - {a: 2, b: 7, R1: 10, R3: 36}
          - {a: 6, b: 9, R1: 2, R3: 10}
        let:
          f: a / (1 + b)
          R4: a * R3 / (1 + b - a)
        prompt: |
          Both $R_2$ and $R_4$ are to be chosen so that this ideal op-amp circuit gives $v_o = @{a}v_2 - @{b}v_1$. What must $R_4$ be?
        figures:
          - alt: Input v1 reaches the − input through @{R1} kΩ, with R2 as feedback. Input v2 reaches the + input through @{R3} kΩ, with R4 from there to ground.
            circuit: |
              terminal 0,0 v_1
              R 0,0 1,0 @{R1} kΩ [above]
              terminal 0,0.5 v_2
              R 0,0.5 1,0.5 @{R3} kΩ [below]
              opamp 1,0.25
              R 1,0.5 1,1.5 R4 [right]
              ground 1,1.5
              wire 1,0 1,-0.5
              R 1,-0.5 2,-0.5 R2
              wire 2,-0.5 2,0.25 2.5,0.25
              terminal 2.5,0.25 v_o
        number:
          answer: R4
          unit: kΩ
          slips:
            - value: a * R3
              why: That sets the lower resistor ratio to @{a}, as if it were the gain for $v_2$. That holds only when both ratios match.
            - value: a * R3 / (b - a)
              why: That amplifies the + input by @{b}. The noninverting gain is 1 more than the feedback ratio.
        verify: out(p, q) = circuit([["V",1,0,p], ["V",2,0,q], ["R",1,3,R1], ["R",3,5,b * R1], ["R",2,4,R3], ["R",4,0,answer], ["OPAMP",4,3,5]]).v[5]; near(out(1, 0), -b) and near(out(0, 1), a)
        steps:
          - title: Let the inverted input fix the feedback
            text: |
              The gain for $v_1$ depends only on the upper resistors, so $R_2 = @{b} \times @{R1} = @{b * R1}$ kΩ.
          - title: See how much of the other input may get through
            text: |
              That choice amplifies the + input by $1 + @{b} = @{b + 1}$. To give $v_2$ a gain of only @{a}, the divider must pass
              $$\frac{v_+}{v_2} = \frac{@{a}}{@{b + 1}} = @{f}$$
          - title: Size the divider
            text: |
              $R_4$ must be that fraction of the divider's total resistance.
              $$R_4 = @{f}(@{R3} + R_4)$$
              $$R_4 = \frac{@{f * R3}}{1 - @{f}} = @{R4}\ \text{k}\Omega$$
        takeaway: Design the inverting side first, because its ratio also sets the gain that the + input receives.
      - id: level-shifter
        title: Fitting a signal to a new range
        skill: 3
        kind: chain
        variants:
          - {lo: 1, hi: 2, T: 5, Vr: 5, Rf: 100}
          - {lo: 0.5, hi: 2.5, T: 4, Vr: 12, Rf: 40}
          - {lo: 1, hi: 1.5, T: 3, Vr: 15, Rf: 60}
        let:
          k: T / (hi - lo)
          off: k * hi
        prompt: |
          As $v_s$ rises from @{lo} V to @{hi} V, the output of this ideal summing amplifier must fall from @{T} V to 0 V. Both $R_1$ and $R_2$ are yours to choose. What must $R_2$ be?
        figures:
          - alt: The signal vs reaches the − input through R1, and a fixed −@{Vr} V reaches it through R2. The feedback resistor is @{Rf} kΩ, and the + input is grounded.
            circuit: |
              terminal 0,-0.5 v_s
              R 0,-0.5 1,-0.5 R1
              terminal 0,0 −@{Vr} V
              R 0,0 1,0 R2 [below]
              opamp 1,0.25
              ground 1,0.5
              wire 1,0 1,-0.5
              R 1,-0.5 2,-0.5 @{Rf} kΩ
              wire 2,-0.5 2,0.25 2.5,0.25
              terminal 2.5,0.25 v_o
        number:
          answer: Rf * Vr / off
          unit: kΩ
          slips:
            - value: Rf * Vr / T
              why: That uses an offset of @{T} V, which would give that output at $v_s = 0$, not at @{lo} V.
            - value: Rf / k
              why: That is $R_1$, which sets the slope. $R_2$ sets the offset.
        verify: out(s, r) = circuit([["V",1,0,s], ["V",2,0,-Vr], ["R",1,3,r], ["R",2,3,answer], ["R",3,4,Rf], ["OPAMP",0,3,4]]).v[4]; near(out(lo, root(f(r) = out(hi, r), 0.5, 200)), T)
        steps:
          - title: Get the gain from the two spans
            text: |
              The fixed input only shifts the output, so the change in output is due to $v_s$ alone.
              $$\frac{0 - @{T}}{@{hi} - @{lo}} = @{-k}$$
          - title: Find the offset that one end point needs
            text: |
              The output is $-@{k}v_s$ plus a constant. It must be zero at $v_s = @{hi}$ V, so the constant is
              $$@{k} \times @{hi} = @{off}\ \text{V}$$
          - title: Make the fixed input produce that offset
            text: |
              The amplifier inverts the $-@{Vr}$ V and scales it by $@{Rf}/R_2$.
              $$\frac{@{Rf}}{R_2} \times @{Vr} = @{off}$$
              $$R_2 = \frac{@{Rf} \times @{Vr}}{@{off}} = @{Rf * Vr / off}\ \text{k}\Omega$$
          - title: Check the other end point
            text: |
              At $v_s = @{lo}$ V the output is $@{off} - @{k} \times @{lo} = @{T}$ V, as required.
        takeaway: To map one range onto another, set the gain from the spans and then the offset from one end point.
  - id: cascades-and-saturation
    title: Cascades and Saturation
    cards:
      - title: Stages in a chain
        text: |
          An ideal op-amp holds its output voltage whatever is connected to it. So solve a chain one stage at a time, treating each output as a source for the next. For simple stages the gains **multiply**: a gain of $-2$ followed by a gain of $-7$ makes $(-2)(-7) = 14$.

          A real signal source is not so firm. Its internal resistance adds to the input resistor of an inverting stage, and that lowers the gain.
      - title: The buffer
        text: |
          Wire the output straight to the − input, and the output must equal the + input. This **voltage follower**, or buffer, has a gain of 1.

          It is useful because it draws no current from the source, so nothing is lost across the source's internal resistance. Whatever current the next stage needs comes from the op-amp.
        figures:
          - alt: The signal vs goes to the + input, and a plain wire joins the output to the − input.
            circuit: |
              terminal 0.25,0.5 v_s
              wire 0.25,0.5 1,0.5
              opamp 1,0.25
              wire 1,0 1,-0.5 2,-0.5 2,0.25 2.5,0.25
              terminal 2.5,0.25 v_o
      - title: The output has limits
        text: |
          An op-amp's output cannot pass limits set by its supplies. Work out the linear answer first. If it lies beyond a limit, the op-amp **saturates** and the output stays at that limit. A gain of 3 with limits of ±9 V is linear only for inputs within ±3 V.

          In saturation, feedback can no longer keep the two inputs at the same voltage. They still draw no current.
        figures:
          - alt: The output is flat at −9 V for inputs below −3 V, rises in a straight line to 9 V at 3 V, and is flat beyond.
            plot: |
              x -6..6 "v_s (V)" step=3
              y -12..12 "v_o (V)" ticks=-9,0,9
              axes height=130
              line -6,-9 -3,-9 3,9 6,9
    problems:
      - id: two-stage-gain
        title: Output of two stages
        skill: 5
        variants:
          - {vs: 0.2, R1: 2, R2: 8, R3: 5, R4: 30}
          - {vs: -0.5, R1: 3, R2: 9, R3: 10, R4: 25}
          - {vs: 0.3, R1: 1, R2: 9, R3: 4, R4: 12}
        let:
          va: (1 + R2 / R1) * vs
          vo: -R4 / R3 * va
        prompt: |
          Both op-amps are ideal and unsaturated. Find $v_o$ when $v_s = @{vs}$ V.
        figures:
          - alt: The signal vs drives the + input of the first op-amp, whose − input has @{R2} kΩ to its output and @{R1} kΩ to ground. That output reaches the second op-amp's − input through @{R3} kΩ. The second has @{R4} kΩ as feedback and its + input grounded.
            circuit: |
              terminal 0,-0.5 v_s [right]
              wire 0,-0.5 0,0
              opamp 0,0.25 [flip]
              wire 0,0.5 0,1
              R 0,1 1,1 @{R2} kΩ [below]
              wire 1,1 1,0.25
              wire 0,1 0,1.25
              R 0,1.25 0,2.125 @{R1} kΩ [right]
              ground 0,2.125
              R 1,0.25 2,0.25 @{R3} kΩ [above]
              opamp 2,0.5
              ground 2,0.75
              wire 2,0.25 2,-0.25
              R 2,-0.25 3,-0.25 @{R4} kΩ
              wire 3,-0.25 3,1.125
              terminal 3,1.125 v_o [below]
        number:
          answer: vo
          unit: V
          slips:
            - value: (1 + R2 / R1 - R4 / R3) * vs
              why: That adds the gains. The second stage amplifies what the first has already amplified, so they multiply.
            - value: -R2 / R1 * R4 / R3 * vs
              why: That leaves the 1 out of the first stage's noninverting gain.
        verify: near(answer, circuit([["V",1,0,vs], ["R",2,0,R1], ["R",2,3,R2], ["OPAMP",1,2,3], ["R",3,4,R3], ["R",4,5,R4], ["OPAMP",0,4,5]]).v[5])
        steps:
          - title: Identify each stage by where its signal enters
            text: |
              The left op-amp takes the signal at its + input, so it is noninverting. The right one takes it through a resistor to its − input, so it inverts.
          - title: Find the voltage between the stages
            text: |
              The @{R3} kΩ resistor draws current from the left op-amp, but cannot change its output.
              $$v_a = \left(1 + \frac{@{R2}}{@{R1}}\right)(@{vs}) = @{va}\ \text{V}$$
          - title: Pass it through the inverting stage
            text: |
              That voltage is the source for the right op-amp.
              $$v_o = -\frac{@{R4}}{@{R3}} \times @{par(va)} = @{vo}\ \text{V}$$
        takeaway: Op-amp stages do not load one another, so their gains multiply, signs included.
      - id: clipped-outputs
        title: Four inputs to a limited amplifier
        skill: 6
        variants:
          - {R1: 5, Rf: 20, hi: 10, lo: 6, a: 2, b: 1, c: 3}
          - {R1: 2, Rf: 12, hi: 12, lo: 5, a: 1.5, b: 0.5, c: 2.5}
        let:
          k: Rf / R1
        prompt: |
          An inverting amplifier has a @{R1} kΩ input resistor and a @{Rf} kΩ feedback resistor. Its op-amp is ideal, except that the output saturates at $+@{hi}$ V and at $-@{lo}$ V. Match each input to its output.
        match:
          - left: $v_s = -@{c}$ V
            right: $v_o = @{hi}$ V
            why: The gain asks for @{k * c} V, which is past the upper limit.
          - left: $v_s = -@{a}$ V
            right: $v_o = @{k * a}$ V
            why: The inverted, amplified value is below the upper limit, so it stands.
          - left: $v_s = @{b}$ V
            right: $v_o = -@{k * b}$ V
            why: This output is negative, but has not reached the lower limit.
          - left: $v_s = @{a}$ V
            right: $v_o = -@{lo}$ V
            why: The gain asks for $-@{k * a}$ V, and the output stops at the lower limit.
        steps:
          - title: Find the linear gain
            text: |
              While the op-amp is unsaturated, the resistors alone set it.
              $$\frac{v_o}{v_s} = -\frac{@{Rf}}{@{R1}} = -@{k}$$
          - title: Work out what each input asks for
            text: |
              Ignore the limits for a moment.
              $$\begin{aligned} (-@{k})(-@{c}) &= @{k * c}\ \text{V} \\ (-@{k})(-@{a}) &= @{k * a}\ \text{V} \\ (-@{k})(@{b}) &= -@{k * b}\ \text{V} \\ (-@{k})(@{a}) &= -@{k * a}\ \text{V} \end{aligned}$$
          - title: Cut off whatever is out of reach
            text: |
              The @{k * c} V becomes @{hi} V, and the $-@{k * a}$ V becomes $-@{lo}$ V. The other two lie between the limits and are unchanged.
        takeaway: In an inverting amplifier, positive inputs run into the negative limit and negative inputs into the positive one.
      - id: adding-a-buffer
        title: The effect of adding a buffer
        skill: 5
        kind: chain
        variants:
          - {Rs: 15, R1: 10, Rf: 50, o: -2}
          - {Rs: 6, R1: 2, Rf: 40, o: -1.5}
          - {Rs: 1, R1: 4, Rf: 30, o: -6}
        let:
          vs: -o * (Rs + R1) / Rf
        prompt: |
          A sensor, modeled by $v_s$ and its internal resistance $R_s$, drives this amplifier to $v_o = @{o}$ V. The circuit is then cut at point p and a voltage follower is inserted there, with the sensor as its input. What does $v_o$ become? The op-amps are ideal and unsaturated.
        figures:
          - alt: A source vs and Rs, @{Rs} kΩ, lead to point p. From p, @{R1} kΩ leads to the − input of an op-amp with @{Rf} kΩ as feedback and its + input grounded.
            circuit: |
              V 0,1 0,0 v_s [right]
              ground 0,1
              R 0,0 1,0 R_s @{Rs} kΩ
              terminal 1,0 p [below]
              R 1,0 2,0 @{R1} kΩ
              opamp 2,0.25
              ground 2,0.5
              wire 2,0 2,-0.5
              R 2,-0.5 3,-0.5 @{Rf} kΩ
              wire 3,-0.5 3,0.875
              terminal 3,0.875 v_o [below]
        choice:
          show: '$@{fix(it, 2)}$ V'
          right: {value: -Rf / R1 * vs}
          wrong:
            - value: o
              why: The follower's gain is 1, but it also stops the current that was dropping voltage across $R_s$.
            - value: o * R1 / (Rs + R1)
              why: That applies the loading loss a second time. The follower removes it.
            - value: Rf / R1 * vs
              why: That has the follower inverting the signal. It copies its input, sign and all.
        verify: s = o / circuit([["V",1,0,1], ["R",1,2,Rs], ["R",2,3,R1], ["R",3,4,Rf], ["OPAMP",0,3,4]]).v[4]; near(answer, circuit([["V",1,0,s], ["R",1,2,Rs], ["OPAMP",2,3,3], ["R",3,4,R1], ["R",4,5,Rf], ["OPAMP",0,4,5]]).v[5])
        steps:
          - title: Work back to the sensor's own voltage
            text: |
              Without the follower, one current crosses $R_s$ and the @{R1} kΩ resistor, so both count as input resistance.
              $$\frac{v_o}{v_s} = -\frac{@{Rf}}{@{Rs} + @{R1}} = @{-Rf / (Rs + R1)}$$
              So $v_s = @{-o}/@{Rf / (Rs + R1)} = @{vs}$ V.
          - title: See what the follower passes on
            text: |
              It draws no current, so $R_s$ drops nothing, and the full @{vs} V appears at the follower's output.
          - title: Amplify without the sensor's resistance
            text: |
              Now only the @{R1} kΩ resistor sets the input current.
              $$v_o = -\frac{@{Rf}}{@{R1}} \times @{vs} = @{-Rf / R1 * vs}\ \text{V}$$
        takeaway: A buffer has a gain of 1, yet it raises the overall gain by removing the drop across the source's resistance.
      - id: linear-input-range
        title: The usable input range
        skill: 6
        kind: chain
        variants:
          - {R1: 10, Rf: 40, Vr: 2, S: 12}
          - {R1: 6, Rf: 30, Vr: 1.5, S: 14}
          - {R1: 10, Rf: 20, Vr: 4, S: 10}
        let:
          k: Rf / R1
          c: (1 + k) * Vr
        prompt: |
          The op-amp is ideal, except that its output saturates at ±@{S} V. Over what range of $v_s$ does it stay linear?
        figures:
          - alt: The input vs reaches the − input through @{R1} kΩ, with @{Rf} kΩ as feedback. The + input is held at +@{Vr} V.
            circuit: |
              terminal 0,0 v_s
              R 0,0 1,0 @{R1} kΩ
              opamp 1,0.25
              wire 0.5,0.5 1,0.5
              terminal 0.5,0.5 +@{Vr} V
              wire 1,0 1,-0.5
              R 1,-0.5 2,-0.5 @{Rf} kΩ
              wire 2,-0.5 2,0.25 2.5,0.25
              terminal 2.5,0.25 v_o
        choice:
          show: '$@{it[1]}$ V to $@{it[2]}$ V'
          right: {value: '[(c - S) / k, (c + S) / k]'}
          wrong:
            - value: '[-S / k, S / k]'
              why: That is the range with the + input grounded. The @{Vr} V there shifts it.
            - value: '[(Vr - S) / k, (Vr + S) / k]'
              why: That adds the @{Vr} V to the output unamplified. It gets the noninverting gain of @{1 + k}.
            - value: '[(k * Vr - S) / k, (k * Vr + S) / k]'
              why: That amplifies the @{Vr} V by @{k}. At the + input the gain is 1 more than that.
        verify: out(s) = circuit([["V",1,0,s], ["V",2,0,Vr], ["R",1,3,R1], ["R",3,4,Rf], ["OPAMP",2,3,4]]).v[4]; near(out(answer[1]), S) and near(out(answer[2]), -S)
        steps:
          - title: Write the linear output in terms of the input
            text: |
              The − input sits at @{Vr} V, and one current crosses both resistors.
              $$\frac{v_s - @{Vr}}{@{R1}} = \frac{@{Vr} - v_o}{@{Rf}}$$
              Multiplying by @{Rf} and isolating the output gives $v_o = @{c} - @{k}v_s$.
          - title: Find the input that reaches the upper limit
            text: |
              The stage inverts, so $v_o = @{S}$ V marks the lowest usable input.
              $$v_s = \frac{@{c} - @{S}}{@{k}} = @{(c - S) / k}\ \text{V}$$
          - title: Find the input that reaches the lower limit
            text: |
              Setting $v_o = -@{S}$ V gives the highest usable input.
              $$v_s = \frac{@{c} + @{S}}{@{k}} = @{(c + S) / k}\ \text{V}$$
        takeaway: Set the linear output equal to each limit in turn, since an offset moves the usable range away from zero.
      - id: two-amp-subtractor
        title: Two op-amps with two inputs
        skill: 5
        kind: chain
        variants:
          - {v1: 2, v2: 3, R1: 40, R2: 10, R3: 5, R4: 20}
          - {v1: 1.5, v2: 2, R1: 10, R2: 20, R3: 5, R4: 15}
          - {v1: 1, v2: 2.5, R1: 20, R2: 10, R3: 4, R4: 24}
        let:
          va: (1 + R2 / R1) * v1
          I: (va - v2) / R3
          vo: v2 - I * R4
        prompt: |
          Neither ideal op-amp saturates. With $v_1 = @{v1}$ V and $v_2 = @{v2}$ V, what is $v_o$?
        figures:
          - alt: Input v1 drives the + input of the first op-amp, whose − input has @{R2} kΩ to its output and @{R1} kΩ to ground. That output reaches the second op-amp's − input through @{R3} kΩ. The second has @{R4} kΩ as feedback and v2 at its + input.
            circuit: |
              terminal 0,-0.5 v_1 [right]
              wire 0,-0.5 0,0
              opamp 0,0.25 [flip]
              wire 0,0.5 0,1
              R 0,1 1,1 @{R2} kΩ [below]
              wire 1,1 1,0.25
              wire 0,1 0,1.25
              R 0,1.25 0,2.125 @{R1} kΩ [right]
              ground 0,2.125
              R 1,0.25 2,0.25 @{R3} kΩ [above]
              opamp 2,0.5
              wire 2,0.75 2,1.125
              terminal 2,1.125 v_2 [below]
              wire 2,0.25 2,-0.25
              R 2,-0.25 3,-0.25 @{R4} kΩ
              wire 3,-0.25 3,1.125
              terminal 3,1.125 v_o [below]
        number:
          answer: vo
          unit: V
          slips:
            - value: -I * R4
              why: That is only the change across the last feedback resistor. Its left end is at @{v2} V, not at ground.
            - value: v2 - (v1 - v2) * R4 / R3
              why: That feeds $v_1$ straight to the second stage, without the first stage's gain.
        verify: near(answer, circuit([["V",1,0,v1], ["R",2,0,R1], ["R",2,3,R2], ["OPAMP",1,2,3], ["R",3,4,R3], ["R",4,5,R4], ["V",6,0,v2], ["OPAMP",6,4,5]]).v[5])
        steps:
          - title: Solve the stage that has only one input
            text: |
              The left op-amp is a noninverting amplifier for $v_1$.
              $$v_a = \left(1 + \frac{@{R2}}{@{R1}}\right)(@{v1}) = @{va}\ \text{V}$$
          - title: Find the current between the stages
            text: |
              The right op-amp holds its − input at $v_2$, so both ends of the @{R3} kΩ resistor are known. Taking rightward as positive,
              $$I = \frac{@{va} - @{v2}}{@{R3}} = @{I}\ \text{mA}$$
          - title: Carry that current to the output
            text: |
              It continues through the @{R4} kΩ resistor, starting from @{v2} V.
              $$v_o = @{v2} - (@{I})(@{R4}) = @{vo}\ \text{V}$$
        takeaway: Each op-amp copies its + input to its − input, which usually leaves some resistor with both ends known.
      - id: overdriven-input-node
        title: The inverting input under a large signal
        skill: 6
        kind: chain
        variants:
          - {vs: 3, R1: 10, Rf: 50, S: 12}
          - {vs: 5, R1: 2, Rf: 8, S: 10}
          - {vs: 2, R1: 4, Rf: 36, S: 14}
        let:
          I: (vs + S) / (R1 + Rf)
          vn: vs - I * R1
        prompt: |
          The op-amp is ideal, except that its output cannot go beyond ±@{S} V. What is the voltage $v_n$ at its inverting input when $v_s = @{vs}$ V?
        figures:
          - alt: The input vs reaches node vn, at the − input, through @{R1} kΩ. The feedback resistor is @{Rf} kΩ, and the + input is grounded.
            circuit: |
              terminal 0,0 v_s
              R 0,0 1,0 @{R1} kΩ [below]
              opamp 1,0.25
              ground 1,0.5
              wire 1,0 1,-0.5
              label 1,-0.5 v_n [left]
              R 1,-0.5 2,-0.5 @{Rf} kΩ
              wire 2,-0.5 2,0.25 2.5,0.25
              terminal 2.5,0.25 v_o
        number:
          answer: vn
          unit: V
          slips:
            - value: '0'
              why: That assumes a virtual ground, which would need an output of $@{-Rf / R1 * vs}$ V. The op-amp cannot get there.
            - value: (vs * Rf + S * R1) / (R1 + Rf)
              why: That uses the positive limit. A positive input drives an inverting stage to its negative limit.
        verify: near(answer, root(f(n) = (vs - n) / R1 + (max(-S, min(S, -1e6 * n)) - n) / Rf, -10, 10))
        steps:
          - title: Test whether the op-amp can stay linear
            text: |
              The inverting gain would call for
              $$-\frac{@{Rf}}{@{R1}} \times @{vs} = @{-Rf / R1 * vs}\ \text{V}$$
              That is out of reach, so the output sticks at $-@{S}$ V and the virtual ground is lost.
          - title: Use the rule that still holds
            text: |
              The input draws no current even now. The resistors are in series between @{vs} V and $-@{S}$ V.
              $$I = \frac{@{vs} + @{S}}{@{R1} + @{Rf}} = @{I}\ \text{mA}$$
          - title: Find the voltage between the resistors
            text: |
              Start at the source and subtract the drop across the input resistor.
              $$v_n = @{vs} - (@{I})(@{R1}) = @{vn}\ \text{V}$$
        takeaway: A saturated op-amp acts as a fixed voltage source, and its two inputs are no longer at the same voltage.
