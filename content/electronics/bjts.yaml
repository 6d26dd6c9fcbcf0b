skills:
  - Relate the base, collector and emitter currents
  - Tell a bipolar transistor's mode from its terminal voltages
  - Place the operating point on a DC load line
  - Find the operating point of a divider-biased stage
  - Judge how well an emitter resistor steadies the bias
  - Choose the base resistor of a saturated switch
lessons:
  - id: currents-and-modes
    title: Currents and Modes
    cards:
      - title: A small current controls a large one
        text: |
          In the **active** mode, the collector current is $\beta$ times the base current, and the emitter carries both:
          $$I_C = \beta I_B$$
          $$I_E = (\beta + 1)I_B$$
          With $\beta = 50$, a base current of 0.02 mA gives 1 mA in the collector and 1.02 mA in the emitter.

          The arrow marks the emitter and shows the current's direction. An npn's base sits about 0.7 V **above** its emitter. In a pnp everything is reversed, and the base sits 0.7 V **below** the emitter.
        figures:
          - alt: An npn transistor has its emitter at the bottom with the arrow pointing out. A pnp has its emitter at the top with the arrow pointing in.
            circuit: |
              NPN 0.5,0.5 npn
              terminal 0,0.5 B
              terminal 0.5,0 C
              terminal 0.5,1 E
              PNP 2.5,0.5 pnp
              terminal 2,0.5 B
              terminal 2.5,0 E
              terminal 2.5,1 C
      - title: Two junctions decide the mode
        text: |
          A junction is on when its p side is about 0.5 to 0.7 V above its n side.

          | Mode | Emitter junction | Collector junction |
          |---|---|---|
          | Cutoff | Off | Off |
          | Active | On | Off |
          | Saturation | On | On |
          | Reverse active | Off | On |

          In saturation, the collector comes within about 0.2 V of the emitter, and $I_C$ is less than $\beta I_B$. Right at the **edge** of saturation, that voltage has been reached but $I_C = \beta I_B$ still holds.
    problems:
      - id: beta-from-emitter
        title: Current gain from two meters
        skill: 1
        variants:
          - {E: 820, B: 20}
          - {E: 1300, B: 50}
          - {E: 540, B: 15}
        prompt: |
          A power transistor in the active mode has an emitter current of @{E} mA and a base current of @{B} mA. What is its current gain $\beta$?
        number:
          answer: E / B - 1
          slips:
            - value: E / B
              why: That is emitter current over base current, which is $\beta + 1$.
            - value: E / B + 1
              why: That adds the base current to the emitter's. The emitter current already includes it.
        verify: near(E * answer / (answer + 1) + B, E)
        steps:
          - title: Find the current that was not measured
            text: |
              The emitter carries the base and collector currents together.
              $$I_C = @{E} - @{B} = @{E - B}\ \text{mA}$$
          - title: Compare it with the base current
            text: |
              The gain $\beta$ is defined by the collector's current.
              $$\beta = \frac{@{E - B}}{@{B}} = @{E / B - 1}$$
          - title: Check against the emitter reading
            text: |
              The emitter should carry $\beta + 1$ base currents.
              $$@{E / B} \times @{B} = @{E}\ \text{mA}$$
        takeaway: The collector carries beta base currents, and the emitter carries one more.
      - id: modes-from-voltages
        title: Four transistors on a test bench
        skill: 2
        prompt: |
          Each line gives a silicon transistor's emitter, base and collector voltages, in volts from ground. Match it to its mode.
        match:
          - left: 'npn: E 2.0, B 2.7, C 2.1'
            right: Saturation
            why: The p-type base is 0.7 V above the emitter and 0.6 V above the collector, so both junctions are on.
          - left: 'pnp: E 5.0, B 4.3, C 1.0'
            right: Forward active
            why: The p-type emitter is 0.7 V above the base, while the collector is well below it.
          - left: 'pnp: E 3.0, B 3.7, C 0'
            right: Cutoff
            why: The n-type base is above both other terminals, so neither junction is on.
          - left: 'npn: E 4.0, B 1.7, C 1.0'
            right: Reverse active
            why: The base is 0.7 V above the collector but below the emitter, so the junctions have swapped roles.
        steps:
          - title: Identify the p side of each junction
            text: |
              In an npn it is the base, so a junction is on when the base is the higher end. In a pnp, a junction is on when the base is the lower end.
          - title: Test the two npn transistors
            text: |
              A base at 2.7 V is far enough above both 2.0 V and 2.1 V, which is saturation. A base at 1.7 V is above only its collector, which is reverse active.
          - title: Test the two pnp transistors
            text: |
              A base at 4.3 V is below only its emitter, which is forward active. A base at 3.7 V is below neither terminal, which is cutoff.
        takeaway: Find a transistor's mode by testing its two junctions separately.
      - id: darlington-base-current
        title: Driving a Darlington pair
        skill: 1
        kind: chain
        variants:
          - {a: 49, b: 19, I: 3.0}
          - {a: 59, b: 24, I: 2.4}
          - {a: 39, b: 14, I: 4.5}
        let:
          M: 1000 * I / (b + 1)
        prompt: |
          Both transistors are active, with $\beta_1 = @{a}$ and $\beta_2 = @{b}$. What base current must $Q_1$ receive for the load to carry @{I} A?
        figures:
          - alt: Two npn transistors have their collectors at the supply. The emitter of Q1 drives the base of Q2, and the emitter of Q2 feeds a grounded load.
            circuit: |
              rail 1.5,0 V_{CC}
              wire 1,0.25 1,0 2,0 2,0.75
              NPN 1,0.75 Q1
              terminal 0.5,0.75 In
              wire 1,1.25 1.5,1.25
              NPN 2,1.25 Q2
              R 2,1.75 2,2.75 Load
              ground 2,2.75
        number:
          answer: M / (a + 1)
          decimals: 2
          unit: mA
          slips:
            - value: 1000 * I / (a * b)
              why: That uses the collector gain of each transistor. Both deliver from their emitters, with a gain of $\beta + 1$.
            - value: 1000 * I / (a + b)
              why: That adds the gains. The second transistor amplifies the output of the first, so they multiply.
            - value: M
              why: That is the base current of $Q_2$, which $Q_1$ supplies from its emitter.
        verify: near(answer + a * answer + b * (answer + a * answer), 1000 * I)
        steps:
          - title: Work back from the load
            text: |
              The load carries the emitter current of $Q_2$, which is $\beta_2 + 1$ times its base current.
              $$I_{B2} = \frac{@{1000 * I}}{@{b + 1}} = @{M}\ \text{mA}$$
          - title: See where that base current comes from
            text: |
              The only thing joined to the base of $Q_2$ is the emitter of $Q_1$, so $I_{E1} = @{M}$ mA.
          - title: Go back through the first transistor
            text: |
              This is again a step from emitter to base.
              $$I_{B1} = \frac{@{M}}{@{a + 1}} = @{fix(M / (a + 1), 2)}\ \text{mA}$$
        takeaway: In a Darlington pair, one emitter current is the next base current, so the gains multiply.
      - id: pnp-beta-from-voltage
        title: Current gain from one voltage
        skill: 1
        kind: chain
        variants:
          - {V: 10, E: 2.0, B: 50, U: 2.5}
          - {V: 12, E: 2.2, B: 100, U: 2.5}
          - {V: 9.0, E: 1.5, B: 40, U: 2.0}
        let:
          IB: U / B
          IE: (V - U - 0.7) / E
        prompt: |
          The pnp transistor has $V_{EB} = 0.7$ V. An ideal voltmeter shows that its base is @{U} V above ground. What is its $\beta$?
        figures:
          - alt: A pnp transistor has @{E} kilohms from plus @{V} volts to its emitter, @{B} kilohms from its base to ground, and a grounded collector.
            circuit: |
              rail 1.5,0 +@{V} V
              R 1.5,0 1.5,1 @{E} kΩ
              PNP 1.5,1.5
              wire 0.5,1.5 1,1.5
              R 0.5,1.5 0.5,2.5 @{B} kΩ [left]
              wire 1.5,2 1.5,2.5 0.5,2.5
              ground 1,2.5
        number:
          answer: IE / IB - 1
          slips:
            - value: IE / IB
              why: That compares the emitter current with the base current, which gives $\beta + 1$.
            - value: (V - U + 0.7) / E / IB - 1
              why: That puts the emitter 0.7 V below the base, as in an npn. A pnp's emitter is above its base.
        verify: near(U, circuit([["V",1,0,V], ["R",1,2,E], ["V",2,3,0.7], ["R",3,0,B], ["CCCS",2,0,3,answer]]).v[3])
        steps:
          - title: Get one current straight from the reading
            text: |
              A pnp's base current flows out, here through the resistor to ground.
              $$I_B = \frac{@{U}}{@{B}} = @{IB}\ \text{mA}$$
          - title: Cross the junction to the emitter
            text: |
              The emitter is 0.7 V higher, at @{U + 0.7} V, and its resistor has the rest of the supply.
              $$I_E = \frac{@{V} - @{U + 0.7}}{@{E}} = @{IE}\ \text{mA}$$
          - title: Confirm the mode and take the ratio
            text: |
              The collector is below the base, so the pnp is active and $I_E = (\beta + 1)I_B$.
              $$\beta = \frac{@{IE}}{@{IB}} - 1 = @{IE / IB - 1}$$
        takeaway: Voltages across known resistors reveal a transistor's currents without breaking the circuit.
      - id: highest-base-voltage
        title: How high the base can go
        skill: 2
        kind: chain
        variants:
          - {V: 12, C: 3.0, E: 1.0}
          - {V: 15, C: 4.7, E: 2.7}
          - {V: 9.0, C: 3.3, E: 1.1}
        let:
          I: (V - 0.2) / (C + E)
        prompt: |
          The base voltage $V_B$ is raised slowly. At what value does the transistor reach the edge of saturation? Take $V_{BE} = 0.7$ V and $V_{CE} = 0.2$ V there, and neglect the base current.
        figures:
          - alt: An npn transistor has @{C} kilohms from plus @{V} volts to its collector and @{E} kilohms from its emitter to ground. Its base is driven directly.
            circuit: |
              rail 1,0 +@{V} V
              R 1,0 1,1 @{C} kΩ
              NPN 1,1.5
              terminal 0.5,1.5 V_B
              R 1,2 1,3 @{E} kΩ
              ground 1,3
        number:
          answer: I * E + 0.7
          decimals: 2
          unit: V
          slips:
            - value: I * E
              why: That is the emitter's voltage. The base is 0.7 V higher.
            - value: (V - 0.2) / C * E + 0.7
              why: That lets the collector fall to 0.2 V above ground. It stops 0.2 V above the emitter, which has risen.
        verify: near(answer, root(f(u) = V - (u - 0.7) / E * C - (u - 0.7) - 0.2, 0.7, V), 1e-5)
        steps:
          - title: See what squeezes the transistor
            text: |
              Raising the base lifts the emitter and increases the current. That same current pulls the collector down, so $V_{CE}$ shrinks from both ends.
          - title: Find the current at the edge
            text: |
              The two resistors carry one current, and share all of the supply but 0.2 V.
              $$I = \frac{@{V} - 0.2}{@{C} + @{E}} = @{I}\ \text{mA}$$
          - title: Climb from ground to the base
            text: |
              Add the emitter resistor's drop and the junction's.
              $$V_B = @{I} \times @{E} + 0.7 = @{fix(I * E + 0.7, 2)}\ \text{V}$$
        takeaway: With an emitter resistor, saturation begins when the falling collector meets the rising emitter.
  - id: load-lines-and-switches
    title: Load Lines and Switches
    cards:
      - title: The circuit draws a line
        text: |
          With the emitter grounded, the supply and collector resistor allow only the points on a **load line**:
          $$V_{CE} = V_{CC} - I_CR_C$$
          It meets the axes at $V_{CC}$ and $V_{CC}/R_C$. The base current picks the operating point Q on it, through $I_C = \beta I_B$.

          With 8 V and 2 kΩ, a current of 1.5 mA puts Q at 5 V. If $\beta I_B$ would take $V_{CE}$ below about 0.2 V, the transistor saturates and the current stops rising.
        figures:
          - alt: A load line runs from 4 mA at zero volts to 8 V at zero current. Q is at 5 V and 1.5 mA.
            plot: |
              x 0..10 "V_{CE} (V)" step=2
              y 0..5 "I_C (mA)" step=1
              axes height=130
              line 0,4 8,0
              point 5,1.5 "Q" above-right
      - title: Overdrive a switch
        text: |
          A switch must saturate even with the lowest $\beta$. Start from the load's current, and supply more base current than $I_C/\beta_\text{min}$. The multiple is the **overdrive factor**, and the resulting $I_C/I_B$ is the **forced beta**.

          For 40 mA at a forced beta of 20, the base needs 2 mA. From a 2.7 V drive,
          $$R_B = \frac{2.7 - 0.7}{2} = 1\ \text{k}\Omega$$
          A resistor across the base-emitter junction helps it turn off, but takes a current of its own that $R_B$ must also carry.
    problems:
      - id: read-load-line
        title: Operating point from a load line
        skill: 3
        variants:
          - {V: 12, S: 6, b: 80, B: 25}
          - {V: 10, S: 4, b: 150, B: 20}
          - {V: 14, S: 7, b: 120, B: 35}
        let:
          I: b * B / 1000
          R: V / S
        prompt: |
          The graph shows the DC load line of a transistor with a grounded emitter and $\beta = @{b}$. What is $V_{CE}$ when the base current is @{B} μA?
        figures:
          - alt: The load line runs from @{S} mA at zero volts to @{V} V at zero current.
            plot: |
              x 0..16 "V_{CE} (V)" step=2
              y 0..8 "I_C (mA)" step=1
              line 0,@{S} @{V},0
              point 0,@{S}
              point @{V},0
        number:
          answer: V - I * R
          decimals: 1
          unit: V
          slips:
            - value: I * R
              why: That is the drop across the collector resistor. The transistor has the rest of the supply.
            - value: V / 2
              why: That assumes a point midway along the line. The base current decides where it lies.
        verify: near(answer / V + b * B / 1000 / S, 1)
        steps:
          - title: Read the circuit from the two intercepts
            text: |
              At zero current the transistor has the whole supply, @{V} V. At zero voltage the resistor has it all.
              $$R_C = \frac{@{V}}{@{S}} = @{R}\ \text{k}\Omega$$
          - title: Find the collector current
            text: |
              Assume the active mode, with the base current in mA.
              $$I_C = @{b} \times @{B / 1000} = @{I}\ \text{mA}$$
          - title: Go to that height on the line
            text: |
              $$V_{CE} = @{V} - @{I} \times @{R} = @{fix(V - I * R, 1)}\ \text{V}$$
              This is well above 0.2 V, so the transistor is indeed active.
        takeaway: The supply and resistor fix the load line, and the base current picks the point on it.
      - id: relay-base-resistor
        title: Base resistor for a relay driver
        skill: 6
        variants:
          - {V: 12, L: 118, U: 5.0, b: 100, k: 4}
          - {V: 24, L: 340, U: 3.3, b: 70, k: 5}
          - {V: 5.0, L: 60, U: 3.3, b: 120, k: 3}
        let:
          I: 1000 * (V - 0.2) / L
          B: k * I / b
        prompt: |
          An npn transistor with a grounded emitter switches a @{L} Ω relay coil on a @{V} V supply. Its base is driven from @{U} V through $R_B$. Take $\beta_\text{min} = @{b}$, $V_{BE} = 0.7$ V and a saturation voltage of 0.2 V. What $R_B$ gives @{k} times the base current that just saturates it?
        number:
          answer: 1000 * (U - 0.7) / B
          decimals: 0
          unit: Ω
          slips:
            - value: 1000 * (U - 0.7) / B * k
              why: That only reaches the edge of saturation, with no overdrive.
            - value: 1000 * U / B
              why: That puts the whole drive voltage across the resistor. The base-emitter junction takes 0.7 V.
            - value: 1000 * (V - 0.7) / B
              why: That feeds the base from the relay's supply, but it is driven from @{U} V.
        verify: near(V - (U - 0.7) / answer / k * b * L, 0.2)
        steps:
          - title: Let the load set the collector current
            text: |
              A saturated transistor leaves all but 0.2 V for the coil.
              $$I_C = \frac{@{V - 0.2}\ \text{V}}{@{L}\ \Omega} = @{I}\ \text{mA}$$
          - title: Find the base current wanted
            text: |
              The weakest transistor needs $I_C/\beta_\text{min}$, and the overdrive multiplies that.
              $$I_B = @{k} \times \frac{@{I}}{@{b}} = @{B}\ \text{mA}$$
          - title: Drop the rest of the drive across the resistor
            text: |
              The base sits at 0.7 V.
              $$R_B = \frac{@{U} - 0.7}{@{B / 1000}} = @{fix(1000 * (U - 0.7) / B, 0)}\ \Omega$$
        takeaway: Design a switch backward, from the load current to the base current to the resistor.
      - id: is-it-saturated
        title: Collector current under strong drive
        skill: 3
        kind: chain
        variants:
          - {V: 10, C: 2.0, U: 5.0, B: 43, b: 120}
          - {V: 5.0, C: 1.2, U: 3.3, B: 20, b: 100}
          - {V: 6.0, C: 1.0, U: 4.0, B: 33, b: 150}
        let:
          J: (U - 0.7) / B
          S: (V - 0.2) / C
        prompt: |
          The transistor has $\beta = @{b}$ and $V_{BE} = 0.7$ V. If it saturates, $V_{CE} = 0.2$ V. What is its collector current?
        figures:
          - alt: An npn transistor with a grounded emitter has @{C} kilohms to plus @{V} volts. Its base is fed from @{U} volts through @{B} kilohms.
            circuit: |
              rail 1.5,0 +@{V} V
              R 1.5,0 1.5,1 @{C} kΩ
              NPN 1.5,1.5
              R 0,1.5 1,1.5 @{B} kΩ
              terminal 0,1.5 +@{U} V
              ground 1.5,2
        choice:
          show: '@{fix(it, 2)} mA'
          right: {value: S}
          wrong:
            - value: b * J
              why: That is $\beta I_B$, which would drop more than the whole supply across the collector resistor.
            - value: b * U / B
              why: That ignores the base-emitter drop, and assumes the active mode without checking it.
            - value: (V - 0.7) / C
              why: That stops the collector at the base's 0.7 V. In saturation it falls to 0.2 V.
        verify: 'near(V - answer * C, 0.2) and answer < b * (U - 0.7) / B'
        steps:
          - title: Find the base current
            text: |
              The base loop does not depend on what the collector does.
              $$I_B = \frac{@{U} - 0.7}{@{B}} = @{J}\ \text{mA}$$
          - title: Try the active mode
            text: |
              It would give $\beta I_B = @{b * J}$ mA, and a collector voltage of
              $$@{V} - @{b * J} \times @{C} = @{V - b * J * C}\ \text{V}$$
              That is off the end of the load line, so the transistor is saturated.
          - title: Solve again in the right mode
            text: |
              With the collector at 0.2 V, the resistor sets the current.
              $$I_C = \frac{@{V} - 0.2}{@{C}} = @{fix(S, 2)}\ \text{mA}$$
        takeaway: The collector current is the smaller of beta times the base current and what the load allows.
      - id: moving-the-q-point
        title: Four changes to a fixed-bias stage
        skill: 3
        kind: chain
        variants:
          - {V: 12, D: 4}
          - {V: 20, D: 8}
        prompt: |
          An npn stage has a grounded emitter, with $R_B$ from its base and $R_C$ from its collector to a @{V} V supply. It sits at $V_{CE} = @{V - D}$ V. Take $V_{BE}$ as constant and the saturation voltage as 0.2 V. Match each separate change to the new $V_{CE}$.
        match:
          - left: $R_B$ is doubled
            right: '@{V - D / 2} V'
            why: Half the base current gives half the collector current, and half the drop across $R_C$.
          - left: $R_C$ is doubled
            right: '@{V - 2 * D} V'
            why: The current is unchanged, so the drop across $R_C$ doubles.
          - left: $\beta$ rises by 50%
            right: '@{V - 1.5 * D} V'
            why: The same base current now gives 1.5 times the collector current.
          - left: $R_B$ is cut to a quarter
            right: 0.2 V
            why: Four times the drop would exceed the supply, so the transistor saturates.
        steps:
          - title: Find the quantity that scales simply
            text: |
              It is the drop across $R_C$, now @{D} V. In the active mode,
              $$I_CR_C \propto \frac{\beta R_C}{R_B}$$
          - title: Scale that drop for each change
            text: |
              Doubling $R_B$ makes it @{D / 2} V, doubling $R_C$ makes it @{2 * D} V, and the higher $\beta$ makes it @{1.5 * D} V. The transistor has the rest of the @{V} V.
          - title: Watch for the end of the load line
            text: |
              A quarter of $R_B$ calls for a drop of @{4 * D} V, more than the supply. The operating point stops at saturation, 0.2 V.
        takeaway: Scale the drop across the collector resistor, and then check that the supply can provide it.
      - id: high-side-switch
        title: Base resistor for a high-side switch
        skill: 6
        kind: chain
        variants:
          - {V: 12, I: 100, F: 20, P: 1.0}
          - {V: 24, I: 60, F: 15, P: 0.70}
          - {V: 9.0, I: 30, F: 10, P: 2.0}
        let:
          T: I / F + 0.7 / P
        prompt: |
          The pnp switch turns on when a driver pulls the input down to 0.3 V. The load then takes @{I} mA, and $V_{EB} = 0.7$ V. What value of $R_B$ gives a forced beta, $I_C/I_B$, of @{F}?
        figures:
          - alt: A pnp transistor has its emitter at plus @{V} volts and a load from its collector to ground. A @{P} kilohm resistor joins its base to the supply, and R B joins its base to the input.
            circuit: |
              rail 1.5,0 +@{V} V
              wire 1,0 2,0 2,0.5
              R 1,0 1,1 @{P} kΩ [left]
              PNP 2,1
              wire 1,1 1.5,1
              R 0,1 1,1 R_B [below]
              terminal 0,1 In
              R 2,1.5 2,2.5 Load
              ground 2,2.5
        number:
          answer: (V - 1) / T
          decimals: 2
          unit: kΩ
          slips:
            - value: (V - 1) / (I / F)
              why: That forgets the current in the @{P} kΩ resistor, which also passes through $R_B$.
            - value: (V - 0.7) / T
              why: That pulls the input all the way to ground. The driver stops at 0.3 V.
            - value: (V - 1) / (I / F - 0.7 / P)
              why: That subtracts the upper resistor's current. It and the base current both flow down into $R_B$.
        verify: near(I / circuit([["V",1,0,V], ["V",1,2,0.7], ["R",1,2,P], ["R",2,3,answer], ["V",3,0,0.3]]).i[2], F)
        steps:
          - title: Find the current that must leave the base
            text: |
              The forced beta ties it to the load's current.
              $$I_B = \frac{@{I}}{@{F}} = @{I / F}\ \text{mA}$$
          - title: Add the other current at the base node
            text: |
              The upper resistor is across the emitter junction, so it has 0.7 V. Its current joins the base current in $R_B$.
              $$@{I / F} + \frac{0.7}{@{P}} = @{T}\ \text{mA}$$
          - title: Find the voltage across the base resistor
            text: |
              It runs from the base, at @{V - 0.7} V, down to the driver's 0.3 V.
              $$R_B = \frac{@{V - 0.7} - 0.3}{@{T}} \approx @{fix((V - 1) / T, 2)}\ \text{k}\Omega$$
        takeaway: A base resistor must carry the base current plus whatever the turn-off resistor takes.
  - id: stable-bias
    title: Bias That Stays Put
    cards:
      - title: Fix a voltage, not a base current
        text: |
          Since $\beta$ varies widely, good bias avoids relying on it. A divider holds the base at $V_B$, and an emitter resistor turns that into a current:
          $$I_E = \frac{V_B - 0.7}{R_E}$$
          If the current tries to rise, the emitter rises with it and reduces $V_{BE}$, which pushes the current back.

          Neglecting base current, this divider gives 2.7 V. The emitter is at 2 V and carries 1 mA, so the collector is at 6 V and $V_{CE}$ is 4 V.
        figures:
          - alt: On a 9 volt supply, 7 kilohms over 3 kilohms bias an npn transistor with 3 kilohms at its collector and 2 kilohms at its emitter.
            circuit: |
              rail 0.75,0 +9 V
              wire 0,0 1.5,0
              R 0,0 0,1.5 7 kΩ [left]
              R 0,1.5 0,3 3 kΩ [left]
              wire 0,1.5 1,1.5
              R 1.5,0 1.5,1 3 kΩ
              NPN 1.5,1.5
              R 1.5,2 1.5,3 2 kΩ
              wire 0,3 1.5,3
              ground 0.75,3
      - title: When base current matters
        text: |
          Replace the divider by its open-circuit voltage $V_{BB}$ in series with $R_B = R_1 \parallel R_2$. The base loop has $I_B$ in $R_B$ and $(\beta + 1)I_B$ in $R_E$, so
          $$I_B = \frac{V_{BB} - 0.7}{R_B + (\beta + 1)R_E}$$
          Multiplying by $\beta + 1$ gives
          $$I_E = \frac{V_{BB} - 0.7}{R_E + R_B/(\beta + 1)}$$
          The bias is steady when $R_E$ dwarfs $R_B/(\beta + 1)$. For a pnp, the loop starts at the positive supply, so use $V_{CC} - V_{BB}$ in place of $V_{BB}$.
    problems:
      - id: emitter-feedback-chain
        title: How an emitter resistor fights drift
        skill: 5
        prompt: |
          An npn stage has an emitter resistor, and a stiff divider holds its base voltage fixed. The transistor warms up. Order the effects so that each is caused by the one before.
        order:
          - text: The transistor passes more current
            why: A warmer junction conducts more at the same base-emitter voltage.
          - text: The emitter's voltage rises
            why: The extra current makes a larger drop across the emitter resistor.
          - text: The base-emitter voltage shrinks
            why: The base is held still, so a higher emitter leaves less across the junction.
          - text: The current falls most of the way back
            why: The current depends exponentially on the base-emitter voltage that was just reduced.
        steps:
          - title: Start with the disturbance
            text: |
              At a fixed $V_{BE}$, a silicon transistor's current grows by several percent for each degree of warming.
          - title: Follow it into the emitter resistor
            text: |
              The emitter sits at $I_ER_E$, so it rises. With the base fixed, $V_{BE} = V_B - V_E$ must fall by the same amount.
          - title: Close the loop
            text: |
              A fall of about 2 mV for each degree cancels the warming. Only a slight lasting rise in current is needed to supply it.
        takeaway: An emitter resistor turns a rise in current into a cut in base-emitter voltage, which is negative feedback.
      - id: stiff-divider
        title: Voltage across a divider-biased transistor
        skill: 4
        variants:
          - {V: 15, A: 33, B: 12, C: 3.9, E: 2.2}
          - {V: 12, A: 30, B: 10, C: 2.0, E: 1.0}
          - {V: 18, A: 39, B: 15, C: 5.6, E: 4.3}
        let:
          U: V * B / (A + B)
          I: (U - 0.7) / E
        prompt: |
          Take $V_{BE} = 0.7$ V, and neglect the base current. What is $V_{CE}$?
        figures:
          - alt: On a @{V} volt supply, @{A} kilohms over @{B} kilohms bias an npn transistor with @{C} kilohms at its collector and @{E} kilohms at its emitter.
            circuit: |
              rail 0.75,0 +@{V} V
              wire 0,0 1.5,0
              R 0,0 0,1.5 @{A} kΩ [left]
              R 0,1.5 0,3 @{B} kΩ [left]
              wire 0,1.5 1,1.5
              R 1.5,0 1.5,1 @{C} kΩ
              NPN 1.5,1.5
              R 1.5,2 1.5,3 @{E} kΩ
              wire 0,3 1.5,3
              ground 0.75,3
        number:
          answer: V - I * (C + E)
          decimals: 2
          unit: V
          slips:
            - value: V - I * C
              why: That is the collector's voltage from ground. The emitter is not at ground.
            - value: V - U / E * (C + E)
              why: That puts the whole base voltage across the emitter resistor, without the 0.7 V drop.
        verify: c = circuit([["V",1,0,V], ["R",1,2,A], ["R",2,0,B], ["V",2,3,0.7], ["R",3,0,E], ["R",1,4,C], ["CCCS",4,3,4,1e6]]); near(answer, c.v[4] - c.v[3], 1e-3)
        steps:
          - title: Find the base voltage
            text: |
              With no base current, the divider is unloaded.
              $$V_B = @{V} \times \frac{@{B}}{@{A} + @{B}} = @{U}\ \text{V}$$
          - title: Let the emitter resistor set the current
            text: |
              The emitter is one junction drop below the base.
              $$I_E = \frac{@{U} - 0.7}{@{E}} = @{I}\ \text{mA}$$
          - title: Subtract both resistors' drops from the supply
            text: |
              The collector carries the same current, so it passes through @{C + E} kΩ in all.
              $$@{V} - @{I} \times @{C + E} = @{fix(V - I * (C + E), 2)}\ \text{V}$$
              This is well clear of saturation, so the active mode holds.
        takeaway: Work from the base voltage to the emitter current, and only then to the collector.
      - id: pnp-divider
        title: Collector voltage of a pnp stage
        skill: 4
        kind: chain
        variants:
          - {V: 12, A: 40, B: 120, E: 1.0, C: 3.0, b: 59}
          - {V: 15, A: 50, B: 200, E: 1.5, C: 4.7, b: 49}
          - {V: 10, A: 60, B: 90, E: 2.0, C: 2.2, b: 79}
        let:
          U: V * B / (A + B)
          R: parallel(A, B)
          J: (V - U - 0.7) / (R + (b + 1) * E)
        prompt: |
          The pnp transistor has $\beta = @{b}$ and $V_{EB} = 0.7$ V. Allowing for its base current, what is the collector's voltage from ground?
        figures:
          - alt: On a @{V} volt supply, @{A} kilohms over @{B} kilohms bias a pnp transistor. Its emitter has @{E} kilohms to the supply, and its collector has @{C} kilohms to ground.
            circuit: |
              rail 0.75,0 +@{V} V
              wire 0,0 1.5,0
              R 0,0 0,1.5 @{A} kΩ [left]
              R 0,1.5 0,3 @{B} kΩ [left]
              wire 0,1.5 1,1.5
              R 1.5,0 1.5,1 @{E} kΩ
              PNP 1.5,1.5
              R 1.5,2 1.5,3 @{C} kΩ
              wire 0,3 1.5,3
              ground 0.75,3
        number:
          answer: b * J * C
          decimals: 2
          unit: V
          slips:
            - value: (V - U - 0.7) / E * C
              why: That neglects the base current, which lifts the base of this high-resistance divider noticeably.
            - value: V - b * J * C
              why: That subtracts the resistor's drop from the supply, as for an npn. This collector resistor goes to ground.
        verify: near(answer, circuit([["V",1,0,V], ["R",1,2,A], ["R",2,0,B], ["V",3,2,0.7], ["R",1,3,E], ["R",4,0,C], ["CCCS",3,4,4,b]]).v[4])
        steps:
          - title: Reduce the divider to one source and one resistor
            text: |
              Seen from the base, its two resistors are in parallel, which makes @{R} kΩ.
              $$V_{BB} = @{V} \times \frac{@{B}}{@{A + B}} = @{U}\ \text{V}$$
          - title: Follow the base loop down from the supply
            text: |
              It crosses the emitter resistor, which carries @{b + 1} base currents, then the junction and the @{R} kΩ.
              $$\begin{aligned} I_B &= \frac{@{V} - 0.7 - @{U}}{@{R} + @{b + 1} \times @{E}} \\ &\approx @{sig(J, 4)}\ \text{mA} \end{aligned}$$
          - title: Send the collector current to ground
            text: |
              It is $\beta I_B \approx @{fix(b * J, 3)}$ mA, flowing out of the collector.
              $$V_C = @{fix(b * J, 3)} \times @{C} \approx @{fix(b * J * C, 2)}\ \text{V}$$
          - title: Check the mode
            text: |
              The base is at $V_{BB} + I_BR_B$, about @{fix(U + J * R, 1)} V. The collector is below that, so the pnp is active as assumed.
        takeaway: A pnp's bias loop runs from the positive supply down to the divider's Thévenin voltage.
      - id: beta-spread
        title: Swapping in a stronger transistor
        skill: 5
        kind: chain
        variants:
          - {U: 3.0, R: 20, E: 1.0, a: 50, b: 150}
          - {U: 4.0, R: 15, E: 2.0, a: 60, b: 240}
          - {U: 2.5, R: 40, E: 0.50, a: 100, b: 200}
        let:
          P: a * (U - 0.7) / (R + (a + 1) * E)
          Q: b * (U - 0.7) / (R + (b + 1) * E)
        prompt: |
          An npn stage has a @{E} kΩ emitter resistor. Its base divider is equivalent to @{U} V in series with @{R} kΩ. A transistor with $\beta = @{a}$ is replaced by one with $\beta = @{b}$. Both are active, with $V_{BE} = 0.7$ V. By what percentage does the collector current rise?
        choice:
          show: '@{fix(it, 0)}%'
          right: {value: 100 * (Q / P - 1)}
          wrong:
            - value: 100 * (b / a - 1)
              why: That holds the base current fixed. The emitter resistor makes it fall as $\beta$ rises.
            - value: '0'
              why: That holds the base voltage fixed. The base current's drop across @{R} kΩ changes with $\beta$.
            - value: 100 * (1 - P / Q)
              why: That divides the change by the new current, in place of the original one.
        verify: 'c(g) = circuit([["V",1,0,U], ["R",1,2,R], ["V",2,3,0.7], ["R",3,0,E], ["CCCS",0,3,3,g]]).i[3] * g; near(c(a) * (1 + answer / 100), c(b))'
        steps:
          - title: Write the current with the gain left in
            text: |
              The base loop has @{U - 0.7} V to spend on $R_B$ and on $R_E$, which carries $\beta + 1$ base currents.
              $$I_C = \frac{@{U - 0.7}\,\beta}{R_B + (\beta + 1)R_E}$$
          - title: Evaluate it for each transistor
            text: |
              A higher $\beta$ enlarges the denominator too, which is what steadies the current.
              $$\frac{@{U - 0.7} \times @{a}}{@{R} + @{(a + 1) * E}} \approx @{fix(P, 3)}\ \text{mA}$$
              $$\frac{@{U - 0.7} \times @{b}}{@{R} + @{(b + 1) * E}} \approx @{fix(Q, 3)}\ \text{mA}$$
          - title: Compare the new current with the old
            text: |
              $$\frac{@{fix(Q, 3)}}{@{fix(P, 3)}} \approx @{fix(Q / P, 2)}$$
              The current rises by @{fix(100 * (Q / P - 1), 0)}%, although $\beta$ rose by @{100 * (b / a - 1)}%.
        takeaway: An emitter resistor shrinks the effect of beta, but the divider's resistance keeps some of it.
      - id: stiffness-needed
        title: How stiff the divider must be
        skill: 5
        kind: chain
        variants:
          - {E: 1.0, a: 49, b: 199, p: 10}
          - {E: 2.0, a: 79, b: 249, p: 5}
          - {E: 0.50, a: 99, b: 399, p: 8}
        let:
          k: 1 + p / 100
          d: 1 / (a + 1) - k / (b + 1)
        prompt: |
          A divider-biased npn stage has $R_E = @{E}$ kΩ. In production, $\beta$ ranges from @{a} to @{b}. The highest emitter current may be at most @{p}% above the lowest. With $V_{BE}$ constant and the transistor active, what is the largest Thévenin resistance that the divider may have?
        number:
          answer: (k - 1) * E / d
          decimals: 2
          unit: kΩ
          slips:
            - value: (k - 1) * E * (a + 1)
              why: That compares the weakest transistor with one of infinite gain, which is stricter than needed.
            - value: (k - 1) * E * (b + 1)
              why: That sizes the divider for the strongest transistor. The weakest one loads it the most.
        verify: 'c(g) = circuit([["V",1,0,3], ["R",1,2,answer], ["V",2,3,0.7], ["R",3,0,E], ["CCCS",0,3,3,g]]).i[4]; near(c(b) / c(a), 1 + p / 100)'
        steps:
          - title: See where the gain enters the emitter current
            text: |
              The driving voltage is the same for every transistor, so only the denominator varies.
              $$I_E = \frac{V_{BB} - V_{BE}}{R_E + R_B/(\beta + 1)}$$
          - title: Set the ratio of the extremes at its limit
            text: |
              The lowest $\beta$ has the largest denominator, which may be @{k} times the smallest.
              $$@{E} + \frac{R_B}{@{a + 1}} = @{k}\left(@{E} + \frac{R_B}{@{b + 1}}\right)$$
          - title: Collect the terms in the unknown
            text: |
              Moving them to the left leaves @{(k - 1) * E} on the right, and gives $R_B$ a coefficient of
              $$\frac{1}{@{a + 1}} - \frac{@{k}}{@{b + 1}} = @{d}$$
              $$R_B = \frac{@{(k - 1) * E}}{@{d}} \approx @{fix((k - 1) * E / d, 2)}\ \text{k}\Omega$$
        takeaway: For a given range of beta, the spread in bias current depends only on the ratio of base to emitter resistance.
