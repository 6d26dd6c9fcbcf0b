skills:
  - Relate current, resistance and resistivity
  - Find the equivalent resistance of series and parallel combinations
  - Compare the brightness of bulbs by their power
  - Use Kirchhoff's rules to predict meter readings, with real or ideal batteries
  - Find charge and voltage for capacitors in series and parallel
  - Describe an RC circuit's initial state, final state and time constant
lessons:
  - id: current-and-resistance
    title: Current and Resistance
    cards:
      - title: What sets a resistance
        text: |
          Current is the charge that passes each second. An element's **resistance** is the potential difference across it divided by the current through it. For a uniform wire, it depends on the length, the cross-sectional area and the material's **resistivity** $\rho$.
          $$R = \frac{\Delta V}{I} \qquad R = \frac{\rho L}{A}$$
          A wire that carries 2 A at 6 V has $6/2 = 3$ Ω. If it is **ohmic**, that ratio is the same at every voltage, and its graph of current against voltage is a straight line through the origin.
      - title: Series and parallel
        text: |
          Resistors in **series** carry the same current, and their resistances add. Resistors in **parallel** join the same two points, so they have the same potential difference, and their reciprocals add.
          $$\frac{1}{R_p} = \frac{1}{R_1} + \frac{1}{R_2}$$
          For two, that is the product over the sum. A parallel group always has less resistance than its smallest branch.

          Here the pair gives $(12)(4)/16 = 3$ Ω, so the total between X and Y is $7 + 3 = 10$ Ω.
        figures:
          - alt: From terminal X, a 7 Ω resistor leads to a 12 Ω and a 4 Ω resistor in parallel, which return to terminal Y.
            circuit: |
              terminal 0,0 X
              R 0,0 1,0 7 Ω
              R 1,0 1,1 12 Ω
              wire 1,0 2,0
              R 2,0 2,1 4 Ω
              wire 0,1 2,1
              terminal 0,1 Y
    problems:
      - id: rank-four-networks
        title: Four ways to join four resistors
        skill: 2
        prompt: |
          Each network is made from four identical resistors. Order the networks by equivalent resistance, least first.
        order:
          - text: One in parallel with a chain of three
            why: A parallel group is below its smallest branch, and this one gives $3R/4$.
          - text: Two chains of two, in parallel
            why: Two equal branches of $2R$ give $R$.
          - text: One in series with three in parallel
            why: The lone resistor carries all of the current, and the group adds $R/3$ to make $4R/3$.
          - text: A chain of two in series with a parallel pair
            why: The chain gives $2R$, and the pair adds $R/2$ to make $5R/2$.
        steps:
          - title: Replace each inner group with one resistor
            text: |
              Call each resistance $R$. Chains of two and three give $2R$ and $3R$. Parallel groups of two and three give $R/2$ and $R/3$.
          - title: Finish the networks whose parts are in parallel
            text: |
              Take the product over the sum.
              $$\frac{R(3R)}{4R} = \tfrac34 R \qquad \frac{(2R)(2R)}{4R} = R$$
          - title: Finish the networks whose parts are in series
            text: |
              These add, so both exceed $R$.
              $$R + \tfrac13 R = \tfrac43 R \qquad 2R + \tfrac12 R = \tfrac52 R$$
        takeaway: A network's resistance is below that of any branch across it, and above that of any part in series with the rest.
      - id: filament-curve
        title: Resistance of a lamp's filament
        skill: 1
        variants:
          - {V1: 2, I1: 0.2, V2: 8, I2: 0.4}
          - {V1: 2, I1: 0.2, V2: 12, I2: 0.5}
          - {V1: 4, I1: 0.3, V2: 8, I2: 0.5}
        let:
          R: V2 / I2
          S: (V2 - V1) / (I2 - I1)
        prompt: |
          The graph shows the current in a lamp against the potential difference across it. What is the lamp's resistance at Y, and how does it compare with the resistance at X?
        figures:
          - alt: A curve rises from the origin and gradually flattens. It passes through X, at @{V1} V and @{I1} A, and Y, at @{V2} V and @{I2} A.
            plot: |
              x 0..14 "ΔV (V)" step=2
              y 0..0.7 "I (A)" step=0.1
              fn @{I1}*(x/@{V1})^@{log(I2 / I1) / log(V2 / V1)} on=0..@{V2 + 1}
              point @{V1},@{I1} "X" above-left
              point @{V2},@{I2} "Y" above-left
        choice:
          show: '@{fix(it[1], 0)} Ω, which is @{it[2] > 0 ? "more" : "less"} than at X'
          right: {value: '[R, 1]'}
          wrong:
            - value: '[R, -1]'
              why: On these axes, a curve that flattens gives less current for each volt, which means more resistance.
            - value: '[S, 1]'
              why: That divides the changes between X and Y. Resistance is the voltage over the current at one point.
            - value: '[S, -1]'
              why: That uses the changes between X and Y, and reads the flattening curve as a falling resistance.
        verify: near(-circuit([["V",1,0,V2], ["R",1,0,answer[1]]]).i[1], I2) and answer[2] == sign(I1 * V2 / V1 - I2)
        steps:
          - title: Decide whether a slope will do
            text: |
              The graph is curved, so the lamp is not ohmic. Its resistance must be found as $\Delta V/I$ at each point.
          - title: Take the ratio at both points
            text: |
              Read each pair of values from the axes.
              $$\begin{aligned} R_X &= @{V1}/@{I1} \approx @{fix(V1 / I1, 0)}\ \Omega \\ R_Y &= @{V2}/@{I2} = @{R}\ \Omega \end{aligned}$$
          - title: Check the trend against the physics
            text: |
              The filament is hotter at Y, and a metal's resistivity rises with its temperature.
        takeaway: For a nonohmic element, resistance is the ratio of voltage to current at a point, not a slope.
      - id: resistivity-with-leads
        title: Resistivity from lab data
        skill: 1
        kind: chain
        variants:
          - {R0: 1, R1: 6, d: 0.5}
          - {R0: 2, R1: 8, d: 0.7}
          - {R0: 1, R1: 5, d: 0.4}
        let:
          s: (R1 - R0) / 2
          A: pi * (d / 2)^2
        prompt: |
          Students clip a meter to different lengths of a wire of diameter @{d} mm. Their leads and clips add a constant resistance. The graph shows the meter's readings. What is the resistivity of the wire?
        figures:
          - alt: A straight line rises from @{R0} Ω at zero length to @{R1} Ω at 2 m.
            plot: |
              x 0..2.5 "Length (m)" step=0.5
              y 0..8 "R (Ω)" step=1
              line 0,@{R0} 2,@{R1}
              point 0,@{R0}
              point 2,@{R1}
        choice:
          show: '$@{sci(it * 1e-6, 2)}$ Ω·m'
          right: {value: s * A}
          wrong:
            - value: R1 / 2 * A
              why: That divides the last reading by its length, which counts the leads and clips as part of the wire.
            - value: 4 * s * A
              why: That uses the diameter as the radius, which makes the area four times too large.
            - value: A / s
              why: That divides the area by the slope. The slope is $\rho/A$, so the two are multiplied.
        verify: near(R0 + integrate(f(x) = answer * 1e-6 / (pi * (d / 2000)^2), 0, 2), R1)
        steps:
          - title: Write the equation of the line
            text: |
              The leads add a fixed $R_0$, which moves the line up without tilting it.
              $$R = \frac{\rho}{A}\,L + R_0$$
          - title: Find the slope and the area
            text: |
              The slope is $(@{R1} - @{R0})/2 = @{s}$ Ω/m. The radius is @{d / 2} mm, so
              $$A = \pi r^2 \approx @{sci(A * 1e-6, 3)}\ \text{m}^2$$
          - title: Multiply the slope by the area
            text: |
              In Ω·m, the resistivity is
              $$(@{s})(@{sci(A * 1e-6, 3)}) \approx @{sci(s * A * 1e-6, 2)}$$
        takeaway: Taking resistivity from a slope removes any fixed resistance in the leads.
      - id: resistor-ladder
        title: The resistance of a short ladder
        skill: 2
        variants:
          - {a: 6, b: 4, c: 12, d: 24}
          - {a: 40, b: 4, c: 10, d: 15}
          - {a: 12, b: 2, c: 3, d: 6}
        let:
          p: c * d / (c + d)
          R: a * (b + p) / (a + b + p)
        prompt: |
          What is the equivalent resistance between terminals X and Y?
        figures:
          - alt: A @{a} Ω resistor joins X directly to Y. A @{b} Ω resistor leads from X to a junction, from which a @{c} Ω and a @{d} Ω resistor each lead to Y.
            circuit: |
              terminal 0,0 X
              wire 0,0 0.5,0
              R 0.5,0 0.5,1 @{a} Ω [right]
              R 0.5,0 1.5,0 @{b} Ω
              R 1.5,0 1.5,1 @{c} Ω [right]
              wire 1.5,0 2.5,0
              R 2.5,0 2.5,1 @{d} Ω [right]
              wire 0,1 2.5,1
              terminal 0,1 Y
        number:
          answer: R
          decimals: 1
          unit: Ω
          slips:
            - value: a + b + p
              why: That puts the @{a} Ω resistor in series with the rest, but it is a separate path from X to Y.
            - value: b + parallel(a, c, d)
              why: That treats all three upright resistors as parallel. The @{b} Ω resistor lies between their upper ends.
        verify: near(answer, circuit([["I",0,1,1], ["R",1,0,a], ["R",1,2,b], ["R",2,0,c], ["R",2,0,d]]).v[1])
        steps:
          - title: Start at the end farthest from the terminals
            text: |
              The @{c} Ω and @{d} Ω resistors join the same two points.
              $$\frac{(@{c})(@{d})}{@{c} + @{d}} = @{p}\ \Omega$$
          - title: Add the resistor that feeds that pair
            text: |
              All of the pair's current passes through the @{b} Ω resistor, so this branch has $@{b} + @{p} = @{b + p}$ Ω.
          - title: Combine the two paths between the terminals
            text: |
              That branch is in parallel with the @{a} Ω resistor.
              $$R = \frac{(@{a})(@{b + p})}{@{a} + @{b + p}} = @{fix(R, 1)}\ \Omega$$
        takeaway: Reduce a ladder of resistors from its far end back toward the terminals.
      - id: equal-mass-wires
        title: Two wires of equal mass in series
        skill: 1
        kind: chain
        variants:
          - {n: 2}
          - {n: 3}
          - {n: 4}
        prompt: |
          Two uniform wires are made from **equal masses** of the same metal. One is @{n} times as long as the other. They are joined end to end across an ideal battery of emf $\mathcal{E}$, and stay at the same temperature. What is the potential difference across the longer wire?
        choice:
          show: '$@{frac(it)}\mathcal{E}$'
          right: {value: n^2 / (n^2 + 1)}
          wrong:
            - value: n / (n + 1)
              why: That gives the wires the same thickness. With equal masses, the longer one is also thinner.
            - value: 1 / 2
              why: Wires in series have equal currents. Their potential differences are equal only if their resistances are.
            - value: 1 / (n^2 + 1)
              why: That is the share across the shorter wire. The larger resistance takes the larger potential difference.
        verify: res(L) = L / (5 / L); near(answer, circuit([["V",1,0,1], ["R",1,2,res(1)], ["R",2,0,res(n)]]).v[2])
        steps:
          - title: Compare the cross sections
            text: |
              Equal masses of one metal have equal volumes $AL$. The longer wire therefore has $@{frac(1, n)}$ of the area.
          - title: Compare the resistances
            text: |
              In $\rho L/A$, the length and the area each bring a factor of @{n}. If the short wire has resistance $R$, the long one has $@{n^2}R$.
          - title: Share the emf between the wires
            text: |
              Both carry the current $\mathcal{E}/(@{n^2 + 1}R)$.
              $$\Delta V = \frac{\mathcal{E}}{@{n^2 + 1}R}\,(@{n^2}R) = @{frac(n^2, n^2 + 1)}\mathcal{E}$$
        takeaway: For a fixed amount of metal, a wire's resistance grows as the square of its length.
      - id: current-before-and-after
        title: An unknown resistor from two currents
        skill: 2
        kind: chain
        variants:
          - {V: 12, a: 4, I1: 1, I2: 2}
          - {V: 18, a: 6, I1: 1, I2: 2}
          - {V: 24, a: 4, I1: 1.5, I2: 3}
        let:
          b: V / I1 - a
          p: V / I2 - a
          X: b * p / (b - p)
        prompt: |
          The battery and ammeter are ideal. The ammeter reads @{I1} A with the switch open, and @{I2} A with it closed. What is the resistance of Y?
        figures:
          - alt: The @{V} V battery, an ammeter and a @{a} Ω resistor are in series with resistor X. A branch with a switch and resistor Y is in parallel with X.
            circuit: |
              battery 0,1 0,0 @{V} V
              R 0,0 1.25,0 @{a} Ω
              R 1.25,0 1.25,1 X
              switch 1.25,0 2.5,0
              R 2.5,0 2.5,1 Y
              wire 1.25,1 2.5,1
              ammeter 0,1 1.25,1
        choice:
          show: '@{fix(it, 1)} Ω'
          right: {value: X}
          wrong:
            - value: p
              why: That is the resistance of X and Y together in parallel.
            - value: V / (I2 - I1)
              why: That puts Y directly across the battery, but its current also passes through the @{a} Ω resistor.
            - value: b - p
              why: That is the drop in the total resistance. Parallel resistances combine by reciprocals, not by subtraction.
        verify: near(-circuit([["V",1,0,V], ["R",1,2,a], ["R",2,0,V / I1 - a], ["R",2,0,answer]]).i[1], I2)
        steps:
          - title: Use the reading with the switch open
            text: |
              The circuit is one loop with $@{V}/@{I1} = @{V / I1}$ Ω in all, so X has $@{V / I1} - @{a} = @{b}$ Ω.
          - title: Use the reading with the switch closed
            text: |
              The total is now $@{V}/@{I2} = @{V / I2}$ Ω, so X and Y together have $@{V / I2} - @{a} = @{p}$ Ω.
          - title: Separate the parallel pair
            text: |
              Subtract the reciprocals.
              $$\frac{1}{R_Y} = \frac{1}{@{p}} - \frac{1}{@{b}} = @{frac(b - p, b * p)}$$
              So Y has a resistance of @{fix(X, 1)} Ω.
        takeaway: Each reading of a battery's current gives the equivalent resistance of everything connected at that moment.
      - id: ring-of-wire
        title: Two clips on a ring of wire
        skill: 2
        kind: chain
        variants:
          - {th: 90}
          - {th: 120}
          - {th: 60}
        let:
          f: th / 360
          g: f * (1 - f)
        prompt: |
          A ring is made of uniform resistance wire. An ideal battery clipped to opposite ends of a diameter supplies a current $I$. The clips are moved to points X and Y, which are @{th}° apart. What current does the battery now supply?
        figures:
          - alt: Points X and Y on a ring are @{th}° apart, as seen from its center.
            diagram: |
              circle 0,0 2 thick
              line 2<0 0,0 2<@{th} dashed gray
              angle 2<0 0,0 2<@{th} "@{th}°"
              point 2<0 "X" right orange
              point 2<@{th} "Y" above orange
              height 160
        choice:
          show: '$@{coef(frac(it), "I")}$'
          right: {value: 1 / (4 * g)}
          wrong:
            - value: 1 / (4 * f)
              why: That is the current in the short arc alone. The long arc is a second path between the clips.
            - value: 1 / (2 * f)
              why: That shortens both paths. As one arc gets shorter, the other gets longer.
            - value: 4 * g
              why: That is the factor for the resistance. At a fixed emf, the current changes by its reciprocal.
        verify: cur(a) = circuit([["V",1,0,1], ["R",1,0,a], ["R",1,0,360 - a]]).i[1]; near(answer, cur(th) / cur(180))
        steps:
          - title: See the ring as two resistors
            text: |
              The two arcs between the clips are in parallel, and each has a resistance in proportion to its length. At first, each 180° arc carries $I/2$.
          - title: Scale the current in each arc
            text: |
              Each arc still has the full emf across it, so its current is inversely proportional to its length.
              $$\frac{180}{@{th}} \cdot \frac{I}{2} = @{coef(frac(90, th), "I")}$$
              $$\frac{180}{@{360 - th}} \cdot \frac{I}{2} = @{frac(90, 360 - th)}I$$
          - title: Add the currents at a clip
            text: |
              The battery feeds both arcs.
              $$@{coef(frac(90, th), "I")} + @{frac(90, 360 - th)}I = @{frac(1 / (4 * g))}I$$
        takeaway: Any two points on a closed loop of wire are joined by two paths in parallel.
  - id: power-and-kirchhoff
    title: Power and Kirchhoff's Rules
    cards:
      - title: Two rules for any circuit
        text: |
          **Junction rule.** Charge is conserved, so the current into a junction equals the current out.

          **Loop rule.** Energy is conserved, so the changes in potential around a loop add to zero. Potential rises by the emf from a battery's negative terminal to its positive one, which is the long line. It falls by $IR$ along the current in a resistor.

          An ideal ammeter has no resistance, and an ideal voltmeter carries no current. A real voltmeter acts as a resistor in parallel with whatever it measures.
      - title: Brightness follows power
        text: |
          An element converts energy at the rate
          $$P = I\,\Delta V = I^2R = \frac{(\Delta V)^2}{R}$$
          A bulb with more power is brighter. For elements that share a current, compare $I^2R$. For elements that share a potential difference, compare $(\Delta V)^2/R$.

          When a switch adds a parallel path, the total resistance falls and the battery's current rises. Follow that current through any series parts, and then see how much potential difference is left for the rest.
      - title: Real batteries
        text: |
          A real battery acts as an ideal emf $\mathcal{E}$ in series with an **internal resistance** $r$. While it supplies a current, the potential difference between its terminals is
          $$\Delta V = \mathcal{E} - Ir$$
          Here the current is $6/(1 + 2) = 2$ A, so the terminals differ by only $6 - (2)(1) = 4$ V. With no current, they would differ by the full 6 V.
        figures:
          - alt: A 6 V emf and an internal resistance of 1 Ω are in series with a 2 Ω load.
            circuit: |
              battery 0,1 0,0 6 V
              R 0,0 1.5,0 r = 1 Ω
              R 1.5,0 1.5,1 2 Ω
              wire 0,1 1.5,1
    problems:
      - id: switch-adds-a-bulb
        title: Closing a switch among three bulbs
        skill: 3
        kind: chain
        prompt: |
          The three bulbs are identical and have constant resistance. The battery is ideal. What happens to the brightness of bulbs X and Y when the switch is closed?
        figures:
          - alt: A battery is in series with bulbs X and Y. A branch with an open switch and bulb Z is in parallel with Y.
            circuit: |
              battery 0,1 0,0
              lamp 0,0 1.25,0 X
              lamp 1.25,0 1.25,1 Y
              switch 1.25,0 2.5,0
              lamp 2.5,0 2.5,1 Z
              wire 0,1 2.5,1
        choice:
          right: X brightens, and Y dims
          wrong:
            - text: X is unchanged, and Y dims
              why: That treats the battery's current as fixed. A new parallel path lowers the total resistance, so the current rises.
            - text: X brightens, and Y is unchanged
              why: Y is not directly across the battery. When X takes more of the emf, less is left for Y.
            - text: X dims, and Y dims
              why: An extra bulb raises the resistance only if it is in series. This one is in parallel.
        steps:
          - title: Share the emf with the switch open
            text: |
              X and Y are equal resistances in series, so each has $\tfrac12\mathcal{E}$.
          - title: Share it again with the switch closed
            text: |
              Y and Z together have $R/2$, in series with the $R$ of X. Now X has $\tfrac23\mathcal{E}$, and Y has $\tfrac13\mathcal{E}$.
          - title: Compare each bulb with itself
            text: |
              Power is $(\Delta V)^2/R$. It rises for X and falls for Y.
        takeaway: Adding a parallel branch raises the current in the series part, which leaves less voltage for the branches.
      - id: rated-bulbs-in-series
        title: Two different bulbs in series
        skill: 3
        kind: chain
        variants:
          - {P1: 18, P2: 36}
          - {P1: 16, P2: 48}
          - {P1: 6, P2: 24}
        let:
          R1: 144 / P1
          R2: 144 / P2
          I: 12 / (R1 + R2)
        prompt: |
          Connected alone to an ideal 12 V battery, bulb X uses @{P1} W and bulb Y uses @{P2} W. The two are now connected in series to that battery. Treat their resistances as constant. What power does X use?
        choice:
          show: '@{fix(it, 1)} W'
          right: {value: I^2 * R1}
          wrong:
            - value: P1 / 4
              why: That gives each bulb 6 V, but X has more resistance and takes more than half of the emf.
            - value: I^2 * R2
              why: That is the power of Y. In series, the bulb that was dimmer alone is the brighter one.
            - value: 12 * I
              why: That is the power of both bulbs together.
        verify: c = circuit([["V",1,0,12], ["R",1,2,144 / P2], ["R",2,0,144 / P1]]); near(answer, c.v[2] * c.i[3])
        steps:
          - title: Find the property that each bulb keeps
            text: |
              A bulb's power depends on its circuit, but its resistance is taken as constant here. Use $R = (\Delta V)^2/P$.
              $$\begin{aligned} R_X &= 144/@{P1} = @{R1}\ \Omega \\ R_Y &= 144/@{P2} = @{R2}\ \Omega \end{aligned}$$
          - title: Find the current that they share
            text: |
              In series the resistances add.
              $$I = \frac{12}{@{R1} + @{R2}} = @{I}\ \text{A}$$
          - title: Find the power in the chosen bulb
            text: |
              Use $I^2R$ with the resistance of X alone.
              $$P_X = (@{I})^2(@{R1}) = @{I^2 * R1}\ \text{W}$$
        takeaway: In series, the larger resistance uses more power, which is the reverse of what happens in parallel.
      - id: battery-graph-load
        title: A load on a tested battery
        skill: 4
        kind: chain
        variants:
          - {E: 12, r: 2, R: 6}
          - {E: 9, r: 1, R: 1.5}
          - {E: 10, r: 2, R: 6}
        let:
          I: E / (R + r)
        prompt: |
          The graph shows the potential difference between a battery's terminals against the current that it supplies. The battery is then connected to a single resistor of @{R} Ω. What does an ideal voltmeter across the battery read?
        figures:
          - alt: A straight line joins the point at 1 A and @{E - r} V to the point at 3 A and @{E - 3 * r} V.
            plot: |
              x 0..4 "I (A)" step=1
              y 0..14 "ΔV (V)" step=2
              line 1,@{E - r} 3,@{E - 3 * r}
              point 1,@{E - r}
              point 3,@{E - 3 * r}
        choice:
          show: '@{fix(it, 1)} V'
          right: {value: I * R}
          wrong:
            - value: E
              why: That is the emf, which the terminals show only when no current flows.
            - value: (E - r) * R / (R + r)
              why: That takes the highest plotted voltage as the emf. The line must be extended back to zero current.
            - value: I * r
              why: That is the drop across the internal resistance, which is the part that the terminals do not show.
        verify: J = root(f(x) = (E - r) - r * (x - 1) - R * x, 0, 20); near(answer, J * R)
        steps:
          - title: Interpret the slope and the intercept
            text: |
              The line is $\Delta V = \mathcal{E} - Ir$. It falls @{2 * r} V over 2 A, so $r = @{r}$ Ω. Extending it to zero current gives $\mathcal{E} = @{E - r} + @{r} = @{E}$ V.
          - title: Find the current with the new load
            text: |
              The load and the internal resistance are in series.
              $$I = \frac{@{E}}{@{R} + @{r}} = @{I}\ \text{A}$$
          - title: Find the potential difference at the terminals
            text: |
              It is the emf less the drop inside the battery.
              $$\Delta V = @{E} - (@{I})(@{r}) = @{fix(I * R, 1)}\ \text{V}$$
        takeaway: A battery's graph of terminal voltage against current has the emf as its intercept and minus the internal resistance as its slope.
      - id: voltmeter-across-branches
        title: A voltmeter between two branches
        skill: 4
        kind: chain
        variants:
          - {V: 12, a: 2, b: 4, c: 9, d: 3}
          - {V: 18, a: 1, b: 5, c: 8, d: 4}
          - {V: 20, a: 2, b: 8, c: 3, d: 2}
        let:
          I1: V / (a + b)
          I2: V / (c + d)
        prompt: |
          The battery and the voltmeter are ideal. What is the size of the voltmeter's reading?
        figures:
          - alt: Two branches lie across the @{V} V battery. The left has @{a} Ω above @{b} Ω, and the right has @{c} Ω above @{d} Ω. A voltmeter joins the midpoints of the branches.
            circuit: |
              battery 0,1.5 0,0.5 @{V} V [left]
              wire 0,0.5 0,0 2.25,0
              wire 0,1.5 0,2 2.25,2
              R 1,0 1,1 @{a} Ω [left]
              R 1,1 1,2 @{b} Ω [left]
              R 2.25,0 2.25,1 @{c} Ω [right]
              R 2.25,1 2.25,2 @{d} Ω [right]
              voltmeter 1,1 2.25,1
        choice:
          show: '@{it} V'
          right: {value: I1 * b - I2 * d}
          wrong:
            - value: '0'
              why: The branches have the same total potential difference, but they divide it in different ratios.
            - value: I1 * b + I2 * d
              why: That adds the potentials of the two midpoints. A voltmeter reads their difference.
            - value: I1 * b
              why: That is the potential difference across the lower left resistor. The meter's other end is not on the bottom wire.
        verify: s = circuit([["V",1,0,V], ["R",1,2,a], ["R",2,0,b], ["R",1,3,c], ["R",3,0,d]]); near(answer, abs(s.v[2] - s.v[3]))
        steps:
          - title: Find the current in each branch
            text: |
              No current crosses the voltmeter, so each branch is a series pair across the battery.
              $$\begin{aligned} I_L &= @{V}/@{a + b} = @{I1}\ \text{A} \\ I_R &= @{V}/@{c + d} = @{I2}\ \text{A} \end{aligned}$$
          - title: Find the potential at each end of the meter
            text: |
              Call the bottom wire 0 V, and climb through each lower resistor.
              $$\begin{aligned} V_L &= (@{I1})(@{b}) = @{I1 * b}\ \text{V} \\ V_R &= (@{I2})(@{d}) = @{I2 * d}\ \text{V} \end{aligned}$$
          - title: Subtract the potentials
            text: |
              The meter reads $@{I1 * b} - @{I2 * d} = @{I1 * b - I2 * d}$ V, with its left end the higher.
        takeaway: To find the voltage between two branches, measure the potential of each point from one shared wire.
      - id: loading-voltmeter
        title: The resistance of a real voltmeter
        skill: 4
        kind: chain
        variants:
          - {V: 12, R: 100, M: 5}
          - {V: 9, R: 200, M: 4}
          - {V: 10, R: 400, M: 3}
        let:
          I1: 1000 * (V - M) / R
          I2: 1000 * M / R
          X: 1000 * M / (I1 - I2)
        prompt: |
          The battery is ideal, but the voltmeter is not. It reads @{M} V. What is the resistance of the voltmeter?
        figures:
          - alt: A @{V} V battery is in series with two resistors of @{R} kΩ each. A voltmeter is connected across one of them.
            circuit: |
              battery 0,1 0,0 @{V} V [left]
              R 0,0 1.5,0 @{R} kΩ
              R 1.5,0 1.5,1 @{R} kΩ [left]
              wire 1.5,0 2.5,0
              voltmeter 2.5,0 2.5,1
              wire 0,1 2.5,1
        choice:
          show: '@{fix(it, 0)} kΩ'
          right: {value: X}
          wrong:
            - value: 1000 * M / I1
              why: That sends the whole current through the meter, so it is the resistance of the meter and its resistor together.
            - value: R * (V - M) / (V - 2 * M)
              why: That divides the other resistor's @{V - M} V by the meter's current. The meter has @{M} V across it.
            - value: M / (V / (2 * R) - M / R)
              why: That keeps the battery's current at its value without the meter. Adding a parallel path raises it.
        verify: near(circuit([["V",1,0,V], ["R",1,2,R], ["R",2,0,R], ["R",2,0,answer]]).v[2], M)
        steps:
          - title: Use the loop rule to find the battery's current
            text: |
              The resistor without the meter has the remaining $@{V} - @{M} = @{V - M}$ V. Volts over kilohms give milliamperes.
              $$I = \frac{@{V - M}}{@{R}} = @{I1 / 1000}\ \text{mA}$$
          - title: Use the junction rule to find the meter's current
            text: |
              The measured resistor carries $@{M}/@{R} = @{I2 / 1000}$ mA. The other @{(I1 - I2) / 1000} mA goes through the meter.
          - title: Apply Ohm's law to the meter
            text: |
              Its reading is the potential difference across itself. In kilohms,
              $$R_V = \frac{@{M}}{@{(I1 - I2) / 1000}} = @{X}$$
        takeaway: A voltmeter reads low unless its resistance is far greater than that of the circuit that it measures.
      - id: two-batteries-one-load
        title: Two batteries sharing a resistor
        skill: 4
        kind: chain
        variants:
          - {E1: 18, E2: 6, a: 2, b: 4, c: 4}
          - {E1: 12, E2: 10, a: 4, b: 2, c: 4}
          - {E1: 24, E2: 4, a: 3, b: 4, c: 6}
        let:
          V: (E1 / a + E2 / b) / (1 / a + 1 / b + 1 / c)
          I: (E2 - V) / b
        prompt: |
          The batteries and the ammeter are ideal, and both batteries have their positive terminals at the top. What current does the ammeter measure, and which way does it pass through the @{E2} V battery?
        figures:
          - alt: Three branches join a top junction to a bottom one. The left has the @{E1} V battery and @{a} Ω. The middle has @{c} Ω. The right has @{b} Ω, the @{E2} V battery and the ammeter.
            circuit: |
              battery 0,1 0,0 @{E1} V [left]
              R 0,0 1.25,0 @{a} Ω
              R 1.25,0 1.25,1 @{c} Ω
              R 1.25,0 2.5,0 @{b} Ω
              battery 2.5,1 2.5,0 @{E2} V [right]
              wire 0,1 1.25,1
              ammeter 1.25,1 2.5,1
        choice:
          show: '@{fix(abs(it), 2)} A, @{it > 0 ? "upward" : "downward"}'
          right: {value: I}
          wrong:
            - value: E2 / (b + c)
              why: That treats the right loop as if it were alone. The middle resistor also carries current from the other battery.
            - value: (E2 - E1) / (a + b)
              why: That sends one current around the outer loop, ignoring the middle branch.
            - value: -I
              why: That has the current in the right-hand resistor running from lower potential to higher. The top junction is at @{V} V.
        verify: near(answer, circuit([["V",1,0,E1], ["R",1,2,a], ["R",2,0,c], ["R",3,2,b], ["V",3,0,E2]]).i[4])
        steps:
          - title: Write every current with one unknown
            text: |
              Call the bottom wire 0 V and the top junction $V$. Each side resistor then has its battery's emf minus $V$ across it, and the middle one has $V$.
          - title: Apply the junction rule at the top
            text: |
              The currents in from the sides equal the current down the middle.
              $$\frac{@{E1} - V}{@{a}} + \frac{@{E2} - V}{@{b}} = \frac{V}{@{c}}$$
              Multiplying by 12 gives $@{12 * (E1 / a + E2 / b)} = @{12 / a + 12 / b + 12 / c}V$, so the junction is at @{V} V.
          - title: Return to the ammeter's branch
            text: |
              A positive value means a current up through the battery.
              $$I = \frac{@{E2} - @{V}}{@{b}} = @{fix(I, 2)}\ \text{A}$$
              The current is @{I > 0 ? "upward, so this battery is supplying energy" : "downward, so this battery is being charged"}.
        takeaway: With two batteries, find the potential of the shared junction, and every current follows from it.
  - id: capacitors-in-circuits
    title: Capacitors in Circuits
    cards:
      - title: Combining capacitors
        text: |
          A capacitor holds a charge $Q = C\,\Delta V$ and an energy $\tfrac12 Q\,\Delta V$. In **parallel**, capacitors share one potential difference, and their capacitances add. In **series**, capacitors that start uncharged take equal charges, and their reciprocals add.
          $$\frac{1}{C_s} = \frac{1}{C_1} + \frac{1}{C_2}$$
          So 10 μF and 15 μF in series act as 6 μF. On a 5 V battery each holds 30 μC, with 3 V across the smaller and 2 V across the larger.

          Plates that are joined only to each other keep their total charge.
      - title: The start, the end and the time between
        text: |
          A capacitor's voltage cannot jump. Just after a switch moves, an **uncharged** capacitor acts as a wire, and a charged one acts as a battery. After a **long time**, no current flows in its branch.

          The **time constant** sets the pace in between.
          $$\tau = R_\text{eq}C_\text{eq}$$
          In one time constant, a charging capacitor reaches about 63% of its final charge. In a single loop, the current falls to about 37% of its starting value. With 2 kΩ and 500 μF, $\tau$ is 1 s.
        figures:
          - alt: The charge rises from zero, passes 63% at one time constant, and levels off toward 100%.
            plot: |
              x 0..5 "Time constants" step=1
              y 0..100 "Charge (%)" ticks=0,63,100
              axes height=110
              fn 100*(1 - exp(-x))
              point 1,63.2
    problems:
      - id: three-capacitor-charge
        title: Charge on one of three capacitors
        skill: 5
        variants:
          - {V: 12, a: 3, b: 2, c: 4}
          - {V: 20, a: 4, b: 3, c: 9}
          - {V: 10, a: 12, b: 5, c: 3}
        let:
          C: a * (b + c) / (a + b + c)
          W: C * V / (b + c)
        prompt: |
          The capacitors were uncharged before the battery was connected. What is the final charge on the @{c} μF capacitor?
        figures:
          - alt: A @{V} V battery is in series with a @{a} μF capacitor and a parallel pair of @{b} μF and @{c} μF.
            circuit: |
              battery 0,1 0,0 @{V} V [left]
              C 0,0 1.25,0 @{a} μF
              C 1.25,0 1.25,1 @{b} μF [left]
              wire 1.25,0 2.25,0
              C 2.25,0 2.25,1 @{c} μF [right]
              wire 0,1 2.25,1
        number:
          answer: W * c
          unit: μC
          slips:
            - value: c * V
              why: That puts the whole emf across it, but the series capacitor takes a share.
            - value: C * V
              why: That is the charge on the series capacitor, which the parallel pair divides between them.
        verify: u = answer / c; near(a * (V - u), b * u + answer)
        steps:
          - title: Reduce the network to one capacitor
            text: |
              The parallel pair adds to @{b + c} μF, in series with @{a} μF. In microfarads,
              $$C = \frac{(@{a})(@{b + c})}{@{a} + @{b + c}} = @{C}$$
          - title: Find the voltage across the pair
            text: |
              The battery moves $(@{C})(@{V}) = @{C * V}$ μC, and the pair holds that much between them.
              $$\Delta V = \frac{@{C * V}}{@{b + c}} = @{W}\ \text{V}$$
          - title: Take this capacitor's share
            text: |
              Both members of the pair have that voltage, so this one holds $(@{c})(@{W}) = @{W * c}$ μC.
        takeaway: Capacitors in series have equal charges, and capacitors in parallel divide charge in proportion to capacitance.
      - id: first-and-last-current
        title: A battery's current early and late
        skill: 6
        kind: chain
        variants:
          - {V: 12, a: 2, b: 6, c: 3}
          - {V: 24, a: 3, b: 12, c: 4}
          - {V: 24, a: 8, b: 12, c: 6}
        let:
          p: b * c / (b + c)
          I0: V / (a + p)
          I1: V / (a + b)
        prompt: |
          The battery is ideal, and the capacitor is uncharged. What is the current in the battery just after the switch is closed, and what is it a long time later?
        figures:
          - alt: The @{V} V battery, a switch and the @{a} Ω resistor feed two parallel branches. One is a @{b} Ω resistor. The other is a @{c} Ω resistor in series with a capacitor.
            circuit: |
              battery 0,1 0,0 @{V} V [left]
              R 0,0 1.25,0 @{a} Ω
              R 1.25,0 1.25,1 @{b} Ω
              R 1.25,0 2.5,0 @{c} Ω
              C 2.5,0 2.5,1 C
              switch 0,1 1.25,1
              wire 1.25,1 2.5,1
        choice:
          show: '@{fix(it[1], 1)} A, and later @{fix(it[2], 1)} A'
          right: {value: '[I0, I1]'}
          wrong:
            - value: '[I1, I0]'
              why: That swaps the two limits. An uncharged capacitor acts as a wire, and a fully charged one as a gap.
            - value: '[I0, 0]'
              why: The charged capacitor stops only its own branch. Current still flows through the @{b} Ω resistor.
            - value: '[V / a, I1]'
              why: That lets the uncharged capacitor short out the middle resistor, but its branch still has @{c} Ω.
        verify: cur(Z) = -circuit([["V",1,0,V], ["R",1,2,a], ["R",2,0,b], ["R",2,3,c], ["R",3,0,Z]]).i[1]; near(answer[1], cur(0)) and near(answer[2], cur(1e7), 1e-4)
        steps:
          - title: Replace the capacitor at the first instant
            text: |
              With no charge it has no voltage, so it acts as a wire. The @{b} Ω and @{c} Ω resistors are then in parallel, giving @{p} Ω.
          - title: Find the starting current
            text: |
              That pair is in series with the @{a} Ω resistor.
              $$I = \frac{@{V}}{@{a} + @{p}} = @{fix(I0, 1)}\ \text{A}$$
          - title: Remove the branch that stops conducting
            text: |
              Once the capacitor is charged, only the left loop carries a current.
              $$I = \frac{@{V}}{@{a} + @{b}} = @{fix(I1, 1)}\ \text{A}$$
        takeaway: Redraw an RC circuit twice, with an uncharged capacitor as a wire and a fully charged one as a gap.
      - id: capacitance-from-current-trace
        title: Capacitance from a charging current
        skill: 6
        kind: chain
        variants:
          - {V: 12, I0: 8, T: 3}
          - {V: 20, I0: 8, T: 2}
          - {V: 8, I0: 8, T: 4}
        let:
          R: V / I0
        prompt: |
          An ideal @{V} V battery charges an initially uncharged capacitor through a resistor. The graph shows the current. Which value is closest to the capacitance?
        figures:
          - alt: The current decays from @{I0} mA at 0 s. It is about @{fix(I0 * exp(-2 / T), 1)} mA at 2 s, @{fix(I0 * exp(-3 / T), 1)} mA at 3 s, @{fix(I0 * exp(-4 / T), 1)} mA at 4 s and @{fix(I0 * exp(-10 / T), 1)} mA at 10 s.
            plot: |
              x 0..10 "t (s)" step=1
              y 0..8 "I (mA)" step=1
              axes height=190
              fn @{I0}*exp(-x/@{T})
        choice:
          show: '@{sig(it, 2)} mF'
          right: {value: T / R}
          wrong:
            - value: -T * log(0.63) / R
              why: That uses the time at which 63% of the current remains. In one time constant, the current falls to 37%.
            - value: 10 / R
              why: That takes the whole 10 s of the graph as the time constant.
            - value: T * log(2) / R
              why: That uses the time for the current to halve, which is shorter than the time constant.
        verify: near(answer * V, integrate(f(t) = I0 * exp(-t / T), 0, Infinity), 1e-4)
        steps:
          - title: Get the resistance from the first instant
            text: |
              The capacitor has no voltage yet, so the resistor has the whole emf.
              $$R = \frac{@{V}}{@{I0 / 1000}} = @{1000 * R}\ \Omega$$
          - title: Read the time constant
            text: |
              After one time constant the current is $0.37 \times @{I0} \approx @{fix(0.37 * I0, 1)}$ mA. The graph reaches that at about @{T} s.
          - title: Divide the time constant by the resistance
            text: |
              Rearrange $\tau = RC$.
              $$C = \frac{@{T}}{@{1000 * R}} = @{T / R / 1000}\ \text{F}$$
              That is @{sig(T / R, 2)} mF.
        takeaway: The starting current of an RC circuit gives the resistance, and its rate of decay then gives the capacitance.
      - id: dielectric-in-series
        title: Filling one of two capacitors
        skill: 5
        kind: chain
        variants:
          - {K: 2}
          - {K: 3}
          - {K: 4}
        prompt: |
          Identical air-filled capacitors X and Y are in series with an ideal battery, and each holds a charge $Q$. With the battery still connected, the gap of X is filled with a material of dielectric constant @{K}. What is the final charge on **Y**?
        choice:
          show: '$@{coef(frac(it), "Q")}$'
          right: {value: 2 * K / (K + 1)}
          wrong:
            - value: '1'
              why: Y itself is unchanged, but it is in series with X, so any charge added to X is added to Y too.
            - value: (K + 1) / 2
              why: That scales the charge with the sum of the capacitances, which is the rule for a parallel pair.
            - value: 2 / (K + 1)
              why: That is the factor for the voltage across X. As that voltage falls, the voltage across Y rises.
        verify: near(answer / K + answer, 2)
        steps:
          - title: Find the equivalent capacitance before
            text: |
              Two capacitors $C$ in series act as $C/2$, so $Q = \tfrac12 C\mathcal{E}$.
          - title: Find it again with the dielectric
            text: |
              Capacitor X becomes $@{K}C$.
              $$C_s = \frac{(@{K}C)(C)}{@{K}C + C} = @{frac(K, K + 1)}C$$
          - title: Give each capacitor the new series charge
            text: |
              The emf is unchanged, and $C\mathcal{E} = 2Q$.
              $$Q' = @{frac(K, K + 1)}C\mathcal{E} = @{frac(2 * K, K + 1)}Q$$
        takeaway: Changing one capacitor in a series chain changes the charge on all of them.
      - id: joined-in-reverse
        title: Two charged capacitors joined in reverse
        skill: 5
        kind: chain
        variants:
          - {V: 12, a: 6, b: 2}
          - {V: 20, a: 7, b: 3}
          - {V: 15, a: 4, b: 1}
        let:
          W: V * (a - b) / (a + b)
        prompt: |
          A @{a} μF capacitor and a @{b} μF capacitor are each charged to @{V} V and disconnected. They are then joined through resistors, with the **positive** plate of each connected to the **negative** plate of the other. What is the final charge on the @{a} μF capacitor?
        choice:
          show: '@{fix(it, 0)} μC'
          right: {value: a * W}
          wrong:
            - value: a * V
              why: The charge would stay put only if like plates were joined. Here opposite charges meet and partly cancel.
            - value: (a - b) * V
              why: That is the net charge that remains, which both capacitors share.
            - value: (a - b) * V / 2
              why: That shares the remaining charge equally. It is the voltages that become equal.
        verify: q = ode(f(t, y) = (a * V - y) / a + (b * V - y) / b, 0, 0, 40); near(answer, a * V - q, 1e-4)
        steps:
          - title: Find the net charge on one joined pair of plates
            text: |
              One plate brings $+@{a * V}$ μC and the other brings $-@{b * V}$ μC. They are connected to nothing else, so their total stays at @{(a - b) * V} μC.
          - title: Find the voltage at which the flow stops
            text: |
              With no current, the resistors have no voltage, so the capacitors are in parallel.
              $$\Delta V = \frac{@{(a - b) * V}}{@{a} + @{b}} = @{W}\ \text{V}$$
          - title: Find the larger capacitor's charge
            text: |
              It holds $(@{a})(@{W}) = @{a * W}$ μC. The smaller one holds the other @{b * W} μC, with its polarity reversed.
        takeaway: When charged capacitors are joined, the signed charge on connected plates is conserved and the voltages become equal.
      - id: switch-reopened
        title: Opening a switch after a long time
        skill: 6
        kind: chain
        variants:
          - {V: 12, a: 2, b: 4, c: 6}
          - {V: 20, a: 2, b: 3, c: 5}
          - {V: 18, a: 3, b: 6, c: 4}
        let:
          I: V / (a + b)
          W: I * b
        prompt: |
          The battery is ideal, and the switch has been closed for a long time. The switch is now opened. What is the current in the @{b} kΩ resistor just afterward?
        figures:
          - alt: The @{V} V battery, a closed switch and a @{a} kΩ resistor feed two parallel branches. One is a @{b} kΩ resistor. The other is a @{c} kΩ resistor in series with a capacitor.
            circuit: |
              battery 0,1 0,0 @{V} V [left]
              R 0,0 1.25,0 @{a} kΩ
              R 1.25,0 1.25,1 @{b} kΩ
              R 1.25,0 2.5,0 @{c} kΩ
              C 2.5,0 2.5,1 C
              switch-closed 0,1 1.25,1
              wire 1.25,1 2.5,1
        choice:
          show: '@{fix(it, 1)} mA'
          right: {value: W / (b + c)}
          wrong:
            - value: V / (b + c)
              why: That charges the capacitor to the full emf. The steady current causes a drop across the @{a} kΩ resistor.
            - value: I
              why: That was its current before. It is the capacitor's voltage that cannot jump, and that now drives two resistors in series.
            - value: '0'
              why: The battery is cut off, but the charged capacitor still has a closed loop to discharge through.
        verify: u = circuit([["V",1,0,V], ["R",1,2,a], ["R",2,0,b], ["R",2,3,c], ["R",3,0,1e7]]).v[3]; near(answer, circuit([["V",1,0,u], ["R",1,2,c], ["R",2,0,b]]).i[3], 1e-4)
        steps:
          - title: Find the steady current before the switch opens
            text: |
              The capacitor's branch carries nothing, so the battery drives the other two resistors in series.
              $$I = \frac{@{V}}{@{a} + @{b}} = @{I}\ \text{mA}$$
          - title: Find the capacitor's voltage
            text: |
              The @{c} kΩ resistor has no current and so no voltage. The capacitor matches the middle resistor, at $(@{I})(@{b}) = @{W}$ V.
          - title: Let the capacitor drive the loop that remains
            text: |
              Its voltage is the same just after the switch opens, and its current passes through both resistors of the right loop.
              $$I' = \frac{@{W}}{@{b} + @{c}} = @{fix(W / (b + c), 1)}\ \text{mA}$$
        takeaway: When a switch moves, carry the capacitor's voltage across that instant and work out every current afresh.
