skills:
  - Find a wire's resistance from its material and size
  - Use Ohm's law to find current and power
  - Reduce series and parallel resistors to one
  - Allow for a battery's internal resistance
  - Solve two-loop circuits with Kirchhoff's rules
  - Follow a capacitor's voltage through time in an RC circuit
lessons:
  - id: resistance-and-power
    title: Resistance and Power
    cards:
      - title: Resistance comes from material and shape
        text: |
          Current is the rate at which charge flows, and one ampere is one coulomb per second. A resistance $R$ needs a voltage $V = IR$ to carry a current $I$.

          A wire of length $L$ and cross-sectional area $A$ has
          $$R = \frac{\rho L}{A}$$
          where the **resistivity** $\rho$ belongs to the material. A round wire has $A = \pi r^2$, so doubling its diameter cuts its resistance to a quarter. Note that 1 mm² is $10^{-6}$ m².
      - title: Three forms of power
        text: |
          Each coulomb that falls through a voltage $V$ gives up $V$ joules, so
          $$P = IV = I^2R = \frac{V^2}{R}$$
          The voltage must be the one across **that resistor**, which may be only part of the supply's. Resistances in a single path add and carry one current.

          A power rating holds only at the rated voltage. A heater marked 12 V, 36 W has
          $$R = \frac{12^2}{36} = 4\ \Omega$$
          and it is this resistance that carries over to another supply.
    problems:
      - id: wire-resistance
        title: Resistance of a length of wire
        skill: 1
        variants:
          - {metal: copper, rho: 1.7, L: 50, d: 0.80}
          - {metal: aluminum, rho: 2.7, L: 120, d: 1.2}
          - {metal: tungsten, rho: 5.6, L: 2.0, d: 0.20}
        let:
          A: pi * (d / 2000)^2
          R: rho * 1e-8 * L / A
        prompt: |
          A round @{metal} wire is @{L} m long and @{d} mm in diameter. Its resistivity is $@{rho}\times10^{-8}$ Ω·m. What is its resistance?
        number:
          answer: R
          decimals: 2
          unit: Ω
          slips:
            - value: R / 4
              why: That uses the diameter as the radius, which makes the area four times too large.
            - value: R * pi
              why: That leaves $\pi$ out of the area of the cross section.
        verify: near(answer * integrate(f(s) = 1 / L / (rho * 1e-8) * 2 * pi * s * 1e-6, 0, d / 2), 1)
        steps:
          - title: Find the radius in meters
            text: |
              The resistivity is in ohm-meters, so lengths must be in meters. Half of @{d} mm is $@{sci(d / 2000, 2)}$ m.
          - title: Find the area that the current flows through
            text: |
              It is the circular cross section, not the wire's outer surface.
              $$\begin{aligned} A &= \pi(@{sci(d / 2000, 2)})^2 \\ &\approx @{sci(A, 4)}\ \text{m}^2 \end{aligned}$$
          - title: Combine material and shape
            text: |
              Length adds resistance and area reduces it.
              $$R = \frac{(@{rho}\times10^{-8})(@{L})}{@{sci(A, 4)}} \approx @{fix(R, 2)}\ \Omega$$
        takeaway: Halve a wire's diameter and convert it to meters before squaring.
      - id: kettle-abroad
        title: A kettle on the wrong supply
        skill: 2
        variants:
          - {P: 2400, V: 240, U: 120}
          - {P: 1200, V: 120, U: 100}
          - {P: 2300, V: 230, U: 120}
        let:
          R: V^2 / P
        prompt: |
          A kettle is rated @{commas(P)} W at @{V} V. If its resistance stays the same, what power does it draw from a @{U} V supply?
        choice:
          show: '@{commas(it)} W'
          right: {value: U^2 / R}
          wrong:
            - value: P * U / V
              why: That keeps the rated current, but a lower voltage drives less current too.
            - value: P
              why: The rating holds only at @{V} V. It is the resistance that stays fixed.
            - value: P * (V / U)^2
              why: That has the ratio of voltages upside down. Less voltage cannot give a resistor more power.
        verify: near(answer, U * circuit([["V",1,0,U], ["R",1,0,V/(P/V)]]).i[2])
        steps:
          - title: Get the fixed property from the rating
            text: |
              The element is the same on any supply. Rearrange $P = V^2/R$.
              $$R = \frac{@{V}^2}{@{P}} = @{R}\ \Omega$$
          - title: Find the new current
            text: |
              It falls from the rated @{P / V} A in step with the voltage.
              $$I = \frac{@{U}}{@{R}} \approx @{fix(U / R, 3)}\ \text{A}$$
          - title: Multiply by the new voltage
            text: |
              Both factors in $P = IV$ are now smaller.
              $$P = @{fix(U / R, 3)} \times @{U} \approx @{fix(U^2 / R, 0)}\ \text{W}$$
        takeaway: For a fixed resistance, power follows the square of the voltage.
      - id: rank-wires-by-power
        title: Four wires on one supply
        skill: 2
        kind: chain
        prompt: |
          Four round wires of the same alloy are each connected across the same ideal battery. Order them by the power that they draw, lowest first.

          | Wire | Length | Diameter |
          |---|---|---|
          | P | 1 m | 1 mm |
          | Q | 2 m | 2 mm |
          | R | 2 m | 1 mm |
          | S | 6 m | 3 mm |
        order:
          - text: Wire R
            why: It is as thin as P and twice as long, so it has the most resistance and draws the least.
          - text: Wire P
            why: It has half the resistance of R, and so twice the power.
          - text: Wire S
            why: Its ninefold area outweighs its sixfold length, giving 1.5 times the power of P.
          - text: Wire Q
            why: Four times the area at twice the length gives twice the power of P.
        verify: 'w(L, d) = circuit([["V",1,0,1], ["R",1,0,L/(pi*d^2/4)]]).i[2]; w(2, 1) < w(1, 1) and w(1, 1) < w(6, 3) and w(6, 3) < w(2, 2)'
        steps:
          - title: Pick the form of power that uses what they share
            text: |
              Every wire has the same voltage, so $P = V^2/R$. The lowest resistance draws the most.
          - title: Write the power in terms of shape
            text: |
              Resistance goes with length over area, and area with the diameter squared.
              $$\text{power} \propto \frac{d^2}{L}$$
          - title: Compare the four ratios
            text: |
              They are $1/2$ for R, 1 for P, $9/6 = 1.5$ for S and $4/2 = 2$ for Q.
        takeaway: At a fixed voltage, less resistance means more power.
      - id: drawn-wire
        title: A wire drawn out thinner
        skill: 1
        kind: chain
        variants:
          - {R: 0.50, a: 2.0, b: 1.0}
          - {R: 1.6, a: 1.2, b: 0.80}
          - {R: 0.20, a: 1.5, b: 0.50}
        let:
          n: (a / b)^2
        prompt: |
          A wire has a resistance of @{R} Ω. The whole of it is pulled through a die, which reduces its diameter from @{a} mm to @{b} mm without changing its volume or resistivity. What is its new resistance?
        number:
          answer: R * n^2
          decimals: 1
          unit: Ω
          slips:
            - value: R * n
              why: That allows for the smaller area but keeps the old length. The same metal now makes a longer wire.
            - value: R * a / b
              why: That scales with the diameter itself. The area follows its square, and the length changes too.
        verify: vol = pi * a^2 / 4; near(answer * (pi * b^2 / 4) / (vol / (pi * b^2 / 4)), R * vol)
        steps:
          - title: Find how the cross section changes
            text: |
              Area goes with the diameter squared, so it shrinks by a factor of
              $$\left(\frac{@{a}}{@{b}}\right)^2 = @{n}$$
          - title: Find where the metal goes
            text: |
              The volume $AL$ is fixed, so the wire becomes @{n} times as long.
          - title: Apply both changes
            text: |
              In $\rho L/A$, the longer length and the smaller area each raise the resistance.
              $$@{R} \times @{n} \times @{n} = @{fix(R * n^2, 1)}\ \Omega$$
        takeaway: Drawing a wire out changes its length and its area together, and both raise its resistance.
      - id: cable-heating
        title: Power wasted in a long cable
        skill: 2
        kind: chain
        variants:
          - {V: 12, P: 120, L: 10, A: 1.0}
          - {V: 24, P: 240, L: 30, A: 2.5}
          - {V: 12, P: 60, L: 15, A: 1.5}
        let:
          R: V^2 / P
          r: 0.017 * 2 * L / A
          I: V / (R + r)
        prompt: |
          A heater of fixed resistance is rated @{P} W at @{V} V. It is joined to an ideal @{V} V battery by a two-wire cable @{L} m long. Each copper wire has a cross section of @{A} mm² and a resistivity of $1.7\times10^{-8}$ Ω·m. How much power heats the cable?
        number:
          answer: I^2 * r
          decimals: 1
          unit: W
          slips:
            - value: (P / V)^2 * r
              why: That uses the heater's rated current. The cable's resistance reduces the current.
            - value: (V / (R + r / 2))^2 * r / 2
              why: That counts one wire. The current goes out along one and back along the other.
            - value: V^2 / r
              why: That puts the battery's whole voltage across the cable, but most of it is across the heater.
        verify: w = 1.7e-8 * L / (A * 1e-6); c = circuit([["V",1,0,V], ["R",1,2,w], ["R",2,3,V^2/P], ["R",3,0,w]]); near(answer + (c.v[2] - c.v[3]) * c.i[3], V * c.i[2])
        steps:
          - title: Find the resistance of the whole cable
            text: |
              The current passes through both wires, which makes @{2 * L} m of copper.
              $$\frac{(1.7\times10^{-8})(@{2 * L})}{@{A}\times10^{-6}} = @{r}\ \Omega$$
          - title: Find the heater's resistance
            text: |
              It will not get its rated voltage, so use the rating only to find $R$.
              $$\frac{@{V}^2}{@{P}} = @{R}\ \Omega$$
          - title: Find the current around the loop
            text: |
              Cable and heater lie in one path, so their resistances add.
              $$I = \frac{@{V}}{@{R} + @{r}} \approx @{fix(I, 3)}\ \text{A}$$
          - title: Take the cable's share of the power
            text: |
              Its current and resistance are known, so use $I^2R$.
              $$@{fix(I, 3)}^2 \times @{r} \approx @{fix(I^2 * r, 1)}\ \text{W}$$
        takeaway: A cable is a resistor in series with its load, with twice the cable's length of wire.
  - id: networks-and-batteries
    title: Networks and Real Batteries
    cards:
      - title: Same current or same voltage
        text: |
          Resistors in **series** carry the same current, and $R = R_1 + R_2$. Resistors in **parallel** join the same two points, so they have the same voltage, and
          $$R = \frac{R_1R_2}{R_1 + R_2}$$
          Adding a parallel path always lowers the resistance.

          Reduce a network from the end farthest from the source. Here 6 Ω and 3 Ω make 2 Ω, for a total of 6 Ω and a current of 2 A. Then work back: the pair has $2 \times 2 = 4$ V across it.
        figures:
          - alt: A 12 volt battery feeds 4 ohms in series with a parallel pair of 6 ohms and 3 ohms.
            circuit: |
              battery 0,1 0,0 12 V
              R 0,0 1,0 4 Ω
              R 1,0 1,1 6 Ω
              wire 1,0 2,0
              R 2,0 2,1 3 Ω
              wire 0,1 2,1
      - title: A battery has resistance inside
        text: |
          Model a real battery as an ideal **emf** $\mathcal E$ in series with an internal resistance $r$. While it delivers a current $I$, its terminals show
          $$V = \mathcal E - Ir$$
          A 9 V battery with $r = 2$ Ω that delivers 0.5 A shows only 8 V. On a graph of $V$ against $I$, the intercept is $\mathcal E$ and the slope is $-r$.

          A charger forces current the other way, into the positive terminal, so the drop across $r$ changes sign.
    problems:
      - id: battery-on-charge
        title: Terminal voltage of a car battery
        skill: 4
        variants:
          - {E: 12.4, r: 0.050, I: 20, act: 'A charger pushes', way: into, sg: 1}
          - {E: 12.6, r: 0.020, I: 150, act: 'A starter motor draws', way: out of, sg: -1}
          - {E: 12.2, r: 0.040, I: 45, act: 'An alternator pushes', way: into, sg: 1}
        prompt: |
          A battery has an emf of @{E} V and an internal resistance of @{r} Ω. @{act} @{I} A @{way} its positive terminal. What does a voltmeter across its terminals read?
        number:
          answer: E + sg * I * r
          decimals: 1
          unit: V
          slips:
            - value: E - sg * I * r
              why: 'That is the reading with the current reversed. This battery is @{sg > 0 ? "being charged" : "discharging"}.'
            - value: E
              why: The terminals show the emf only when no current flows.
        verify: near(answer, circuit([["V",1,0,E], ["R",1,2,r], ["I",0,2,sg*I]]).v[2])
        steps:
          - title: Find the voltage across the internal resistance
            text: |
              The whole current passes through it.
              $$Ir = @{I} \times @{r} = @{fix(I * r, 1)}\ \text{V}$$
          - title: Decide whether it adds or subtracts
            text: |
              Current in a resistance runs from high to low potential. Here it runs @{sg > 0 ? "from the terminal toward the emf, so the terminal is the higher" : "from the emf toward the terminal, so the terminal is the lower"} of the two.
          - title: Combine it with the emf
            text: |
              The voltmeter spans both parts of the model.
              $$V = @{E} @{signed(sg * I * r)} = @{fix(E + sg * I * r, 1)}\ \text{V}$$
        takeaway: A battery's terminal voltage is below its emf on discharge and above it on charge.
      - id: ladder-resistance
        title: Resistance of a short ladder
        skill: 3
        variants:
          - {A: 5, B: 6, C: 4, D: 8}
          - {A: 8, B: 20, C: 12, D: 18}
          - {A: 7, B: 10, C: 6, D: 9}
        let:
          S: C + D
          P: B * S / (B + S)
        prompt: |
          What is the equivalent resistance between terminals a and b?
        figures:
          - alt: From a, @{A} ohms leads to a junction. From there, one path returns to b through @{B} ohms, and another through @{C} ohms and then @{D} ohms.
            circuit: |
              terminal 0,0 a
              terminal 0,1 b
              R 0,0 1,0 @{A} Ω
              R 1,0 1,1 @{B} Ω
              R 1,0 2,0 @{C} Ω
              R 2,0 2,1 @{D} Ω
              wire 0,1 2,1
        number:
          answer: A + P
          decimals: 1
          unit: Ω
          slips:
            - value: A + B + S
              why: That puts all four in series, but the current divides at the junction.
            - value: A + C + B * D / (B + D)
              why: That puts the two upright resistors in parallel. The @{C} Ω resistor lies between their top ends.
        verify: near(answer, circuit([["I",0,1,1], ["R",1,2,A], ["R",2,0,B], ["R",2,3,C], ["R",3,0,D]]).v[1])
        steps:
          - title: Start at the end farthest from the terminals
            text: |
              All the current in the @{C} Ω resistor goes on through the @{D} Ω one, so they are in series.
              $$@{C} + @{D} = @{S}\ \Omega$$
          - title: Combine the two paths from the junction
            text: |
              That branch and the @{B} Ω resistor join the same two points.
              $$\frac{@{B} \times @{S}}{@{B} + @{S}} = @{P}\ \Omega$$
          - title: Add what carries the whole current
            text: |
              The @{A} Ω resistor is in series with everything else.
              $$R = @{A} + @{P} = @{A + P}\ \Omega$$
        takeaway: Resistors are in parallel only if they share both ends, however they are drawn.
      - id: battery-from-graph
        title: Predicting a current from a battery test
        skill: 4
        kind: chain
        variants:
          - {I1: 1, V1: 8, I2: 3, V2: 4, R: 0.5}
          - {I1: 2, V1: 8, I2: 4, V2: 7, R: 2.5}
          - {I1: 1, V1: 5, I2: 4, V2: 2, R: 1.5}
        let:
          r: (V1 - V2) / (I2 - I1)
          E: V1 + I1 * r
        prompt: |
          The graph shows a battery's terminal voltage at two load currents. Its emf and internal resistance are constant. What current will it drive through a @{R} Ω resistor?
        figures:
          - alt: The terminal voltage is @{V1} V at @{I1} A and @{V2} V at @{I2} A.
            plot: |
              x 0..5 "I (A)" step=1
              y 0..10 "V (V)" step=1
              axes height=190
              point @{I1},@{V1}
              point @{I2},@{V2}
        choice:
          show: '@{fix(it, 1)} A'
          right: {value: E / (R + r)}
          wrong:
            - value: E / R
              why: That puts the whole emf across the resistor, ignoring the internal resistance.
            - value: V1 / (R + r)
              why: That takes @{V1} V as the emf, but it was measured with current flowing.
            - value: V1 / R
              why: That holds the terminals at @{V1} V, although their voltage changes with the current.
        verify: near((answer * R - V1) * (I2 - I1), (V2 - V1) * (answer - I1))
        steps:
          - title: Interpret the slope between the points
            text: |
              In $V = \mathcal E - Ir$, each extra ampere costs $r$ volts.
              $$r = \frac{@{V1} - @{V2}}{@{I2} - @{I1}} = @{r}\ \Omega$$
          - title: Go back to zero current
            text: |
              Adding back the internal drop at either point gives the emf.
              $$\mathcal E = @{V1} + @{I1} \times @{r} = @{E}\ \text{V}$$
          - title: Connect the new load
            text: |
              The emf drives current through the load and the internal resistance in series.
              $$I = \frac{@{E}}{@{R} + @{r}} = @{fix(E / (R + r), 1)}\ \text{A}$$
        takeaway: Two readings under load give both a battery's internal resistance and its emf.
      - id: lamp-burns-out
        title: When one of three lamps fails
        skill: 3
        kind: chain
        prompt: |
          Three identical lamps of constant resistance are connected to an ideal battery, as shown. Lamp Z burns out and stops conducting. What happens to the other two?
        figures:
          - alt: Lamp X is in series with the battery and with a parallel pair of lamps, Y and Z.
            circuit: |
              battery 0,1 0,0
              lamp 0,0 1,0 X
              lamp 1,0 1,1 Y
              wire 1,0 2,0
              lamp 2,0 2,1 Z
              wire 0,1 2,1
        choice:
          right: X dims and Y brightens
          wrong:
            - text: X and Y both brighten
              why: Losing a parallel path raises the total resistance, so the current through X falls.
            - text: X is unchanged and Y brightens
              why: That has the battery supply a fixed current. It supplies a fixed voltage.
            - text: X dims and Y is unchanged
              why: Y is not directly across the battery. When X takes less of the voltage, Y gets more.
        verify: 'p = circuit([["V",1,0,1], ["R",1,2,1], ["R",2,0,1], ["R",2,0,1]]); q = circuit([["V",1,0,1], ["R",1,2,1], ["R",2,0,1]]); q.i[2] < p.i[2] and q.i[3] > p.i[3] and answer == "X dims and Y brightens"'
        steps:
          - title: Divide the voltage with all three working
            text: |
              Y and Z together have $R/2$, in series with X's $R$. So X gets two thirds of the battery's voltage, and Y one third.
          - title: Divide it again without Z
            text: |
              X and Y are now two equal resistances in series, and each gets one half.
          - title: Compare each lamp with itself
            text: |
              Brightness follows $V^2/R$. X falls from $\tfrac23$ to $\tfrac12$ of the voltage and dims. Y rises from $\tfrac13$ to $\tfrac12$ and brightens.
        takeaway: A change in one branch alters the total current, and so shifts the voltages everywhere else.
      - id: second-load-dims-first
        title: A second load on a real battery
        skill: 4
        kind: chain
        variants:
          - {E: 12, V: 10.8, A: 9, B: 4.5}
          - {E: 9.0, V: 8.0, A: 12, B: 4}
          - {E: 6.0, V: 5.0, A: 10, B: 15}
        let:
          I: V / A
          r: (E - V) / I
          P: A * B / (A + B)
          U: E * P / (P + r)
        prompt: |
          A battery reads @{E} V with no load, and @{V} V with a resistor of @{A} Ω across it. A resistor of @{B} Ω is then added in parallel. What power does the **@{A} Ω** resistor now receive?
        number:
          answer: U^2 / A
          decimals: 2
          unit: W
          slips:
            - value: V^2 / A
              why: That keeps the terminals at @{V} V. The extra current loses more voltage inside the battery.
            - value: U^2 / P
              why: That is the power in both resistors together.
            - value: (E / (A + B + r))^2 * A
              why: That adds the new resistor in series, which would reduce the battery's current.
        verify: ri = root(f(s) = E * A / (A + s) - V, 0, 50); c = circuit([["V",1,0,E], ["R",1,2,ri], ["R",2,0,A], ["R",2,0,B]]); near(answer, c.v[2] * c.i[3])
        steps:
          - title: Use the two readings to model the battery
            text: |
              The no-load reading is the emf. With one resistor, the current is $@{V}/@{A} \approx @{fix(I, 3)}$ A, and the missing voltage is lost inside.
              $$r = \frac{@{E} - @{V}}{@{fix(I, 3)}} \approx @{fix(r, 1)}\ \Omega$$
          - title: Combine the two loads
            text: |
              Both are across the terminals.
              $$\frac{@{A} \times @{B}}{@{A} + @{B}} = @{P}\ \Omega$$
          - title: Find the new terminal voltage
            text: |
              The emf divides between that load and $r$, in proportion to their resistances.
              $$V = @{E} \times \frac{@{P}}{@{P} + @{fix(r, 1)}} = @{fix(U, 1)}\ \text{V}$$
          - title: Return to the one resistor
            text: |
              It has the whole terminal voltage across it.
              $$P = \frac{@{fix(U, 1)}^2}{@{A}} \approx @{fix(U^2 / A, 2)}\ \text{W}$$
        takeaway: On a real battery, each added parallel load lowers the voltage for all the others.
  - id: kirchhoff-and-rc
    title: Kirchhoff's Rules and RC Circuits
    cards:
      - title: Two rules solve any network
        text: |
          **Junction rule.** The currents into a junction equal the currents out.

          **Loop rule.** The changes in potential around any closed loop add to zero. Crossing a battery from − to + is a rise of $\mathcal E$, and the other way is a fall. Crossing a resistor along its current arrow is a fall of $IR$, and against the arrow is a rise.

          Guess each current's direction and keep to it. A negative result just means that the current runs the other way.
      - title: A capacitor takes time
        text: |
          A capacitor's voltage cannot jump, since its charge must flow through a resistance. The **gap** between its present and final voltages shrinks by a factor of $e$ in each time constant, $\tau = RC$:
          $$V = V_f + (V_0 - V_f)e^{-t/\tau}$$
          Discharging has $V_f = 0$, and charging from empty has $V_0 = 0$.

          With 10 kΩ and 200 μF, $\tau = 2$ s. Charging toward 10 V, after 2 s the capacitor has
          $$10(1 - e^{-1}) \approx 6.3\ \text{V}$$
        figures:
          - alt: The voltage rises from zero, passes 6.3 V at 2 seconds and levels off toward 10 V.
            plot: |
              x 0..8 "t (s)" step=2
              y 0..12 "V (V)" step=4
              axes height=120
              hline 10
              fn 10*(1 - exp(-x/2))
              point 2,6.32 "6.3 V" below-right
      - title: Long after a switch moves
        text: |
          Once a capacitor has settled, no current flows in its branch. Treat it as a gap, solve the rest of the circuit, and read off the voltage across the gap.

          When a switch then moves, that voltage is the starting value for the next stage. The new time constant uses only the resistance through which the capacitor's current can now flow. Kilohms times microfarads gives milliseconds.
    problems:
      - id: rc-discharge
        title: Voltage left on a draining capacitor
        skill: 6
        variants:
          - {V: 48, R: 20, C: 100, t: 3.0}
          - {V: 120, R: 50, C: 80, t: 10}
          - {V: 24, R: 25, C: 200, t: 2.0}
        let:
          T: R * C / 1000
        prompt: |
          A capacitor of @{C} μF at @{V} V starts to discharge through @{R} kΩ. What is its voltage @{t} s later?
        number:
          answer: V * exp(-t / T)
          decimals: 1
          unit: V
          slips:
            - value: V * (1 - exp(-t / T))
              why: That is the charging formula, which here gives the voltage lost.
            - value: V * 2^(-t / T)
              why: That treats $RC$ as a half-life. One time constant leaves 37%, not 50%.
            - value: V * exp(-T / t)
              why: That has the exponent upside down. It is the time divided by $RC$.
        verify: near(answer, ode(f(s, y) = -y / (R * 1000) / (C * 1e-6), 0, V, t), 1e-4)
        steps:
          - title: Find the circuit's time scale
            text: |
              Ohms times farads gives seconds.
              $$\tau = (@{R * 1000})(@{C}\times10^{-6}) = @{T}\ \text{s}$$
          - title: Count the time constants that pass
            text: |
              Each one multiplies the voltage by $1/e$.
              $$\frac{t}{\tau} = \frac{@{t}}{@{T}} = @{t / T}$$
          - title: Apply the decay
            text: |
              With no battery in the loop, the voltage heads toward zero.
              $$V = @{V}e^{-@{t / T}} \approx @{fix(V * exp(-t / T), 1)}\ \text{V}$$
        takeaway: A discharging capacitor keeps 37% of its voltage after each time constant.
      - id: loop-equation
        title: Writing a loop equation
        skill: 5
        variants:
          - {E: 12, F: 5, A: 2, B: 3, C: 6}
          - {E: 18, F: 8, A: 4, B: 5, C: 7}
          - {E: 15, F: 9, A: 3, B: 6, C: 2}
        prompt: |
          The currents $I_1$ and $I_2$ are defined by the arrows shown, in amperes. Which equation is the loop rule for the **outer** loop?
        figures:
          - alt: A battery of @{E} volts on the left sends I1 through @{A} ohms to the top junction. One of @{F} volts on the right sends I2 through @{B} ohms to the same junction. Both have plus at the top. A @{C} ohm resistor runs down the middle.
            circuit: |
              battery 0,1 0,0 @{E} V
              R 0,0 1,0 @{A} Ω [above]
              current 0,0 1,0 I1 [above]
              R 1,0 1,1 @{C} Ω
              R 1,0 2,0 @{B} Ω [above]
              current 2,0 1,0 I2 [above]
              battery 2,1 2,0 @{F} V
              wire 0,1 2,1
        choice:
          show: '$@{lincomb(it, ["", "I_1", "I_2", ""])} = 0$'
          right: {value: '[E, -A, B, -F]'}
          wrong:
            - value: '[E, -A, -B, -F]'
              why: That counts both resistors as falls. The path crosses the @{B} Ω resistor against its arrow, which is a rise.
            - value: '[E, -A, B, F]'
              why: That counts both batteries as rises. The path crosses the @{F} V battery from + to −.
            - value: '[E, -A, -B, F]'
              why: That follows each current from its own battery. A loop must be walked in one direction all the way around.
        verify: c = circuit([["V",1,0,E], ["R",1,2,A], ["R",2,0,C], ["R",3,2,B], ["V",3,0,F]]); near(answer[1] + answer[2] * c.i[2] + answer[3] * c.i[4], -answer[4])
        steps:
          - title: Choose a starting point and a direction
            text: |
              Go clockwise from the bottom left corner. The path climbs through the left battery from − to +, a rise of @{E} V.
          - title: Compare the path with each current arrow
            text: |
              It runs along $I_1$, so the potential falls by $@{A}I_1$. It then runs against $I_2$, so the potential rises by $@{B}I_2$. The middle resistor is not on this loop.
          - title: Close the loop
            text: |
              The path goes down through the right battery from + to −, and returns to the potential at which it began.
              $$@{E} - @{A}I_1 + @{B}I_2 - @{F} = 0$$
        takeaway: Each sign in a loop equation comes from the direction in which you cross that part.
      - id: timer-resistor
        title: Choosing a resistor for a delay
        skill: 6
        kind: chain
        variants:
          - {E: 9.0, V: 6.0, C: 100, t: 5.0}
          - {E: 12, V: 9.0, C: 220, t: 20}
          - {E: 5.0, V: 4.0, C: 47, t: 2.0}
        let:
          n: log(E / (E - V))
        prompt: |
          In a timer, a @{E} V supply charges an empty @{C} μF capacitor through a resistor. A buzzer sounds when the capacitor reaches @{V} V, and its sensor draws no current. What resistance gives a delay of @{t} s?
        number:
          answer: 1000 * t / n / C
          decimals: 1
          unit: kΩ
          slips:
            - value: 1000 * t / log(E / V) / C
              why: That uses the discharge formula. In charging, it is the gap below @{E} V that decays.
            - value: 1000 * t / C
              why: That makes the delay one time constant, which reaches only 63% of the supply.
        verify: near(ode(f(s, y) = (E - y) / (answer * C / 1000), 0, 0, t), V, 1e-4)
        steps:
          - title: Identify the quantity that decays
            text: |
              The gap between the supply and the capacitor starts at @{E} V and must shrink to @{E - V} V.
              $$@{E}\,e^{-t/\tau} = @{E - V}$$
          - title: Count the time constants needed
            text: |
              A natural logarithm undoes the exponential.
              $$\frac{t}{\tau} = \ln\left(\frac{@{E}}{@{E - V}}\right) \approx @{fix(n, 4)}$$
              So $\tau = @{t}/@{fix(n, 4)} \approx @{sig(t / n, 4)}$ s.
          - title: Solve for the resistance
            text: |
              Rearrange $\tau = RC$.
              $$R = \frac{@{sig(t / n, 4)}}{@{C}\times10^{-6}} \approx @{commas(sig(1e6 * t / n / C, 3))}\ \Omega$$
              That is @{fix(1000 * t / n / C, 1)} kΩ.
        takeaway: In a charging circuit, apply the exponential to the voltage still to be gained.
      - id: two-battery-current
        title: Current in the weaker battery
        skill: 5
        kind: chain
        variants:
          - {E: 18, F: 6, A: 2, B: 4, C: 4}
          - {E: 12, F: 9, A: 6, B: 3, C: 2}
          - {E: 20, F: 5, A: 4, B: 2, C: 4}
        let:
          V: (E / A + F / B) / (1 / A + 1 / B + 1 / C)
          I: (F - V) / B
          D: (A + C) * (B + C) - C^2
          N: F * (A + C) - E * C
        prompt: |
          Both batteries are ideal. What is the current $I_2$? Give a negative value if it runs against its arrow.
        figures:
          - alt: A battery of @{E} volts on the left sends I1 through @{A} ohms to the top junction. One of @{F} volts on the right sends I2 through @{B} ohms to the same junction. Both have plus at the top. A @{C} ohm resistor runs down the middle.
            circuit: |
              battery 0,1 0,0 @{E} V
              R 0,0 1,0 @{A} Ω [above]
              current 0,0 1,0 I1 [above]
              R 1,0 1,1 @{C} Ω
              R 1,0 2,0 @{B} Ω [above]
              current 2,0 1,0 I2 [above]
              battery 2,1 2,0 @{F} V
              wire 0,1 2,1
        number:
          answer: I
          decimals: 2
          unit: A
          slips:
            - value: F / (B + C)
              why: That solves the right loop alone. The middle resistor carries $I_1$ as well.
            - value: -I
              why: 'That has the direction reversed. The top junction is @{V > F ? "above" : "below"} the @{F} V of the right battery.'
            - value: (F - E) / (A + B)
              why: That leaves out the middle branch, as if one current ran around the outer loop.
        verify: near(answer, circuit([["V",1,0,E], ["R",1,2,A], ["R",2,0,C], ["R",3,2,B], ["V",3,0,F]]).i[4])
        steps:
          - title: Name the middle current with the junction rule
            text: |
              Both arrows point into the top junction, so $I_1 + I_2$ flows down through the middle resistor.
          - title: Write the loop rule for each side
            text: |
              Each battery's rise equals the falls across its own resistor and the middle one.
              $$\begin{aligned} @{A}I_1 + @{C}(I_1 + I_2) &= @{E} \\ @{B}I_2 + @{C}(I_1 + I_2) &= @{F} \end{aligned}$$
              Collecting terms,
              $$\begin{aligned} @{A + C}I_1 + @{C}I_2 &= @{E} \\ @{C}I_1 + @{B + C}I_2 &= @{F} \end{aligned}$$
          - title: Eliminate the current that is not wanted
            text: |
              Take @{A + C} times the lower equation minus @{C} times the upper.
              $$@{D}I_2 = @{N}$$
              $$I_2 = \frac{@{N}}{@{D}} \approx @{fix(I, 2)}\ \text{A}$$
          - title: Interpret the sign
            text: |
              @{I < 0 ? "It is negative, so current enters the positive terminal of the right battery, which is being charged." : "It is positive, so the right battery helps the left one to feed the middle resistor."}
        takeaway: A shared resistor carries both loops' currents, so the two loop equations must be solved together.
      - id: divider-then-discharge
        title: A capacitor after a switch opens
        skill: 6
        kind: chain
        variants:
          - {E: 12, A: 10, B: 30, C: 20, t: 0.30}
          - {E: 20, A: 30, B: 20, C: 50, t: 0.80}
          - {E: 18, A: 20, B: 40, C: 10, t: 0.60}
        let:
          V: E * B / (A + B)
          T: B * C / 1000
        prompt: |
          The switch has been closed for a long time. What is the capacitor's voltage @{t} s after the switch is **opened**?
        figures:
          - alt: A battery of @{E} volts, a closed switch and @{A} kilohms are in series with a parallel pair, @{B} kilohms and @{C} microfarads.
            circuit: |
              battery 0,1 0,0 @{E} V [right]
              switch-closed 0,0 1,0
              R 1,0 2,0 @{A} kΩ
              R 2,0 2,1 @{B} kΩ [left]
              wire 2,0 3,0
              C 3,0 3,1 @{C} μF [left]
              wire 0,1 3,1
        choice:
          show: '@{fix(it, 1)} V'
          right: {value: V * exp(-t / T)}
          wrong:
            - value: E * exp(-t / T)
              why: That starts from the battery's voltage. The capacitor had only the voltage across the @{B} kΩ resistor.
            - value: V * exp(-t * 1000 / ((A + B) * C))
              why: That discharges through both resistors in series, but the open switch stops all current in the @{A} kΩ one.
            - value: V * exp(-t * 1000 / (parallel(A, B) * C))
              why: That uses the two resistors in parallel, which sets the time constant only while the switch is closed.
        verify: v0 = ode(f(s, y) = ((E - y) / A - y / B) * 1000 / C, 0, 0, 10); near(answer, ode(g(s, y) = -y / B * 1000 / C, 0, v0, t), 1e-3)
        steps:
          - title: Find the voltage before the switch moves
            text: |
              The settled capacitor takes no current, so the resistors divide the battery's voltage as a series pair.
              $$V_0 = @{E} \times \frac{@{B}}{@{A} + @{B}} = @{V}\ \text{V}$$
          - title: Trace the path that remains
            text: |
              With the switch open, the capacitor can drain only through the @{B} kΩ resistor.
              $$\tau = (@{B * 1000})(@{C}\times10^{-6}) = @{T}\ \text{s}$$
          - title: Let the starting voltage decay
            text: |
              It cannot jump when the switch opens, so the decay begins from @{V} V.
              $$V = @{V}e^{-@{t}/@{T}} \approx @{fix(V * exp(-t / T), 1)}\ \text{V}$$
        takeaway: The old circuit sets a capacitor's starting voltage, and the new circuit sets its time constant.
