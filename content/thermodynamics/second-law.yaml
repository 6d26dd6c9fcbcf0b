skills:
  - Relate a heat engine's efficiency, work and rejected heat
  - Use the coefficient of performance of a refrigerator or heat pump
  - Spot a device that breaks the Kelvin-Planck or Clausius statement
  - Find what makes a process irreversible
  - Hold an engine up against the Carnot limit
  - Find the least power that can cool or heat a space
lessons:
  - id: engines-and-heat-pumps
    title: Engines and Heat Pumps
    cards:
      - title: An engine keeps only part of its heat
        text: |
          A **heat engine** runs in a cycle, taking heat $Q_H$ from a hot source and rejecting $Q_L$ to a cold sink. Counting all three amounts as positive, its work is $W = Q_H - Q_L$, and its **thermal efficiency** is
          $$\eta = \frac{W}{Q_H}$$
          The engine shown is 30% efficient. When a fuel supplies the heat, $Q_H$ is the mass burned times the fuel's **heating value**.
        figures:
          - alt: An engine takes 100 kJ from a hot source, delivers 30 kJ of work and rejects 70 kJ to a cold sink.
            diagram: |
              rect -2,5.4 2,6.6 "Hot" red fill
              circle 0,3 1
              text 0,3 "E"
              rect -2,-0.6 2,0.6 "Cold" blue fill
              arrow 0,5.4 0,4 "100 kJ" mid left
              arrow 0,2 0,0.6 "70 kJ" mid left
              arrow 1,3 3,3 "30 kJ" green
              height 170
      - title: Paying work to move heat uphill
        text: |
          Run the other way, a cycle uses work $W$ to draw $Q_L$ from a cold place, and delivers $Q_H = Q_L + W$ to a warm one. Its **coefficient of performance** is what you want over what you pay. A refrigerator is wanted for $Q_L$, and a heat pump for $Q_H$:
          $$\text{COP}_R = \frac{Q_L}{W}$$
          $$\text{COP}_{HP} = \frac{Q_H}{W} = \text{COP}_R + 1$$
          Using 1 kJ to remove 2 kJ delivers 3 kJ, so the two values are 2 and 3.
    problems:
      - id: plant-waste-heat
        title: Waste heat from a power plant
        skill: 1
        variants:
          - {W: 600, n: 40}
          - {W: 350, n: 35}
          - {W: 480, n: 32}
        let:
          H: 100 * W / n
        prompt: |
          A power plant delivers a net @{W} MW at a thermal efficiency of @{n}%. At what rate does it reject heat?
        choice:
          show: '@{fix(it, 0)} MW'
          right: {value: H - W}
          wrong:
            - value: H
              why: That is the heat supplied, part of which leaves as work.
            - value: W * (1 - n / 100)
              why: That takes the wasted share of the output. It is a share of the heat input.
            - value: W / (1 - n / 100) - W
              why: That treats @{n}% as the share that is wasted, not the share converted.
        verify: near(1 - answer / (answer + W), n / 100)
        steps:
          - title: Work back to the heat supplied
            text: |
              The output is @{n}% of it.
              $$\dot Q_H = \frac{@{W}}{@{n / 100}} = @{H}\ \text{MW}$$
          - title: Balance the cycle's energy
            text: |
              A cycle stores nothing, so whatever is not work is rejected.
              $$@{H} - @{W} = @{H - W}\ \text{MW}$$
          - title: Check its size
            text: |
              Below 50% efficiency, the waste must exceed the @{W} MW of output, and it does.
        takeaway: Efficiency is a fraction of the heat input, so find that input before the waste.
      - id: freezer-coil
        title: A refrigerator measured from behind
        skill: 2
        variants:
          - {H: 1800, W: 150}
          - {H: 2520, W: 250}
          - {H: 1620, W: 120}
        let:
          Q: H / 3.6
        prompt: |
          While running, a refrigerator draws @{W} W and gives off @{H} kJ of heat an hour to the kitchen. What is its coefficient of performance as a refrigerator?
        figures:
          - alt: A refrigerator takes heat from the food, receives @{W} W of work and gives @{H} kJ an hour to the kitchen.
            diagram: |
              rect -2,5.4 2,6.6 "Kitchen" red fill
              circle 0,3 1
              text 0,3 "R"
              rect -2,-0.6 2,0.6 "Food" blue fill
              arrow 0,4 0,5.4 "@{H} kJ/h" mid left
              arrow 0,0.6 0,2
              arrow 3,3 1,3 "@{W} W" green tail
              height 170
        number:
          answer: Q / W - 1
          decimals: 2
          slips:
            - value: Q / W
              why: That rates it as a heat pump. A refrigerator's purpose is the heat taken from the food.
            - value: H / W - 1
              why: That compares kilojoules per hour with watts.
        verify: near((answer * W + W) * 3600, H * 1000)
        steps:
          - title: Put both rates in one unit
            text: |
              An hour is 3600 s.
              $$\frac{@{H * 1000}\ \text{J}}{3600\ \text{s}} = @{Q}\ \text{W}$$
          - title: Find the heat taken from the food
            text: |
              The kitchen receives both that heat and the electrical work.
              $$@{Q} - @{W} = @{Q - W}\ \text{W}$$
          - title: Compare the benefit with the cost
            text: |
              A result above 1 is normal, since the work only moves the heat.
              $$\text{COP}_R = \frac{@{Q - W}}{@{W}} \approx @{fix(Q / W - 1, 2)}$$
        takeaway: A refrigerator gives off more heat than it removes, by exactly the work that it uses.
      - id: generator-fuel
        title: Efficiency from a fuel meter
        skill: 1
        kind: chain
        variants:
          - {F: 24, W: 80}
          - {F: 45, W: 170}
          - {F: 15, W: 45}
        let:
          m: F * 0.84
          Q: m * 43000 / 3600
        prompt: |
          A diesel engine delivers @{W} kW while burning @{F} L of fuel an hour. The fuel has a density of 0.84 kg/L and a heating value of 43,000 kJ/kg. What is the engine's thermal efficiency?
        number:
          answer: 100 * W / Q
          decimals: 1
          unit: '%'
          slips:
            - value: 84 * W / Q
              why: That treats each liter of fuel as a kilogram.
            - value: 100 * W / (Q - W)
              why: That divides the work by the heat rejected, in place of the heat supplied.
        verify: near(W * 3600 / (answer / 100) / 43000 / 0.84, F)
        steps:
          - title: Find the mass burned
            text: |
              The heating value is given for a kilogram, not a liter.
              $$@{F} \times 0.84 = @{m}\ \text{kg/h}$$
          - title: Find the rate of heat supply
            text: |
              Dividing by 3600 turns kilojoules per hour into kilowatts.
              $$\frac{@{m} \times 43000}{3600} \approx @{fix(Q, 1)}\ \text{kW}$$
          - title: Find the share that becomes work
            text: |
              The rest leaves in the exhaust and the coolant.
              $$\eta = \frac{@{W}}{@{fix(Q, 1)}} \approx @{fix(100 * W / Q, 1)}\%$$
        takeaway: An engine's heat input is its fuel's mass flow times the heating value.
      - id: heat-from-outdoors
        title: What a heat pump takes from outdoors
        skill: 2
        kind: chain
        variants:
          - {L: 11, G: 2, c: 3.6}
          - {L: 8.5, G: 1.5, c: 2.8}
          - {L: 14, G: 1.2, c: 3.2}
        let:
          H: L - G
          W: H / c
        prompt: |
          A house loses @{L} kW to the winter air, while people and appliances release @{G} kW inside it. A heat pump with a heating COP of @{c} keeps its temperature steady. At what rate does the pump draw heat from outdoors?
        number:
          answer: H - W
          decimals: 1
          unit: kW
          slips:
            - value: W
              why: That is the electrical power. The outdoor air supplies the rest of the heat delivered.
            - value: L - L / c
              why: That makes the pump cover the whole loss, though the gains inside cover part of it.
            - value: H * c / (c + 1)
              why: That reads the COP as heat drawn over work. A heating COP counts the heat delivered.
        verify: near((L - G) / (L - G - answer), c)
        steps:
          - title: Balance the house
            text: |
              The pump must deliver only what the gains inside do not.
              $$\dot Q_H = @{L} - @{G} = @{H}\ \text{kW}$$
          - title: Find the power that this takes
            text: |
              Each kilowatt of work delivers @{c} kW of heat.
              $$\dot W = \frac{@{H}}{@{c}} = @{W}\ \text{kW}$$
          - title: Balance the pump
            text: |
              The work ends up in the house too, and the remainder comes from outdoors.
              $$\dot Q_L = @{H} - @{W} = @{H - W}\ \text{kW}$$
        takeaway: A heat pump delivers its work plus the heat that it gathers from the cold side.
      - id: bottoming-engine
        title: A second engine on the waste heat
        skill: 1
        kind: chain
        variants:
          - {a: 36, f: 80, N: 54}
          - {a: 40, f: 75, N: 55}
          - {a: 30, f: 90, N: 48}
        let:
          H: (100 - a) * f / 100
        prompt: |
          Engine A is @{a}% efficient. Of the heat that it rejects, @{f}% drives engine B, and the rest is lost. How efficient must B be for their total work to be @{N}% of the heat supplied to A?
        figures:
          - alt: Heat enters engine A, which gives work. Its rejected heat splits between a loss and engine B, which gives more work and rejects the rest.
            diagram: |
              arrow -2.6,0 -0.8,0 "Heat" orange mid above
              circle 0,0 0.8
              text 0,0 "A"
              arrow 0.8,0 4.2,0 "@{f}%" orange mid above
              arrow 1.5,0 1.5,-1.6 "Lost" orange
              circle 5,0 0.8
              text 5,0 "B"
              arrow 5.8,0 7.2,0 orange
              arrow 0,0.8 0,2.1 "W_A" green
              arrow 5,0.8 5,2.1 "W_B" green
        number:
          answer: 100 * (N - a) / H
          decimals: 1
          unit: '%'
          slips:
            - value: N - a
              why: That simply adds the efficiencies, but B receives less heat than A does.
            - value: 100 * (N - a) / (100 - a)
              why: That passes all of A's rejected heat to B.
        verify: 'r = 1 - a / 100; near(1 - r * (1 - f / 100) - r * f / 100 * (1 - answer / 100), N / 100)'
        steps:
          - title: Follow a convenient amount of heat
            text: |
              From 100 kJ, A makes @{a} kJ of work and rejects @{100 - a} kJ. So B receives
              $$@{f / 100} \times @{100 - a} = @{H}\ \text{kJ}$$
          - title: Find the work still wanted
            text: |
              The pair must make @{N} kJ, which leaves @{N - a} kJ for B.
          - title: Measure it against B's own input
            text: |
              An engine is judged on the heat that actually reaches it.
              $$\eta_B = \frac{@{N - a}}{@{H}} \approx @{fix(100 * (N - a) / H, 1)}\%$$
        takeaway: For engines in series the works add, but the efficiencies do not, since each has a different input.
  - id: what-cannot-happen
    title: What Cannot Happen
    cards:
      - title: Two statements of one law
        text: |
          A **reservoir** gives or takes heat without changing temperature. For a device that runs in a **cycle**, the second law can be put in two equivalent ways.

          **Kelvin-Planck:** it cannot deliver net work while exchanging heat with just one reservoir.

          **Clausius:** it cannot move heat from a colder body to a hotter one with no other effect.

          The opposites are easy: work can turn wholly into heat, and heat runs from hot to cold unaided. To test a design, check its energy balance, and then look at the net effect of all its parts together.
      - title: What cannot be undone
        text: |
          A process is **reversible** if both the system and its surroundings can be put back exactly as they were. That needs every push to be almost balanced.

          Real processes are made **irreversible** by friction, electrical resistance, unrestrained expansion, the mixing of different substances, and heat crossing a finite temperature difference. Going slowly does not cure friction or a temperature gap.

          A sliding block that stops has turned work into warmth. Undoing that would turn heat from one reservoir wholly into work, which Kelvin-Planck forbids.
    problems:
      - id: name-the-irreversibility
        title: Four processes that cannot run backward
        skill: 4
        prompt: |
          Match each process to the main reason that it is irreversible.
        match:
          - left: A membrane bursts between air and a vacuum
            right: Unrestrained expansion
            why: The air could have pushed a piston, but it fills the space without doing any work.
          - left: A wall between argon and neon at equal $P$ and $T$ is removed
            right: Mixing
            why: Nothing pushes and no heat flows, yet separating the gases again would take work.
          - left: Stirred water coasts to rest in an insulated cup
            right: Friction
            why: Viscosity turns the orderly motion into internal energy.
          - left: Ice melts very slowly in a warm room
            right: Heat across a temperature gap
            why: However slowly it flows, the heat falls from the room's temperature to 0 °C.
        steps:
          - title: Look for something out of balance
            text: |
              The membrane holds back a pressure difference, and the ice is colder than its room. Each difference runs down without yielding work.
          - title: Look for a difference in composition
            text: |
              Argon and neon match in pressure and temperature, but each still spreads into the other's space.
          - title: Look for orderly energy being scattered
            text: |
              The swirl could have turned a paddle. Layers of water rubbing on each other leave only a slight warming.
        takeaway: A process is irreversible when a difference runs down, or motion dies away, without delivering the work that it could.
      - id: judge-the-device
        title: An inventor's energy flows
        skill: 3
        variants:
          - {H: 80, C: 0, W: 80, key: kelvin, says: 'takes 80 kJ from a 600 K reservoir, delivers 80 kJ of work and rejects no heat'}
          - {H: -50, C: 50, W: 0, key: clausius, says: 'takes 50 kJ from a 300 K reservoir and gives 50 kJ to a 600 K reservoir, with no work'}
          - {H: -40, C: 0, W: -40, key: fine, says: 'receives 40 kJ of work and gives 40 kJ of heat to a 600 K reservoir'}
          - {H: 100, C: -80, W: 30, key: first, says: 'takes 100 kJ from a 600 K reservoir, delivers 30 kJ of work and gives 80 kJ to a 300 K reservoir'}
        prompt: |
          In each cycle, a proposed device @{says}. It has no other effect. Which rule does this **directly** contradict, as that rule is worded?
        choice:
          pick: key
          options:
            - id: kelvin
              text: The Kelvin-Planck statement
              why: That forbids a net output of work from a single reservoir, which is not what this device claims.
            - id: clausius
              text: The Clausius statement
              why: That concerns heat taken from a colder body to a hotter one, and this device takes none from a colder body.
            - id: first
              text: The conservation of energy
              why: The energy entering this device equals the energy leaving it.
            - id: fine
              text: None, since it is possible
              why: A possible device must balance its energy and also obey the second law. This one fails one of those tests.
        verify: 'answer == (H + C != W ? "first" : (H / 600 + C / 300 <= 0 ? "fine" : (W > 0 ? "kelvin" : "clausius")))'
        steps:
          - title: Count the energy in and out
            text: |
              A cycle stores nothing. This one receives @{max(H, 0) + max(C, 0) + max(-W, 0)} kJ and gives out @{max(-H, 0) + max(-C, 0) + max(W, 0)} kJ, so it @{H + C == W ? "conserves" : "would create"} energy.
          - title: Look for work drawn from one reservoir
            text: |
              @{key == "kelvin" ? "It delivers work while touching just one reservoir, which is what Kelvin-Planck forbids" : (W > 0 ? "It uses two reservoirs, so the Kelvin-Planck wording does not apply" : "It delivers no work, so the Kelvin-Planck wording does not apply")}.
          - title: Look for heat climbing unaided
            text: |
              @{key == "clausius" ? "Its sole effect is to move heat from 300 K to 600 K, which is what Clausius forbids" : "No heat is lifted from a colder reservoir, so the Clausius wording does not apply"}.@{key == "fine" ? " The device is just a heater." : ""}
        takeaway: Balancing the energy is necessary, but the second law also restricts the direction of each conversion.
      - id: isothermal-paradox
        title: All of the heat becomes work
        skill: 3
        kind: chain
        prompt: |
          An ideal gas in contact with one reservoir expands slowly at constant temperature. It absorbs 12 kJ of heat, and a student calculates that it does 12 kJ of work. How does this fit with the Kelvin-Planck statement?
        choice:
          right: It is allowed, as the gas ends in a new state
          wrong:
            - text: It is allowed, as reversible devices are exempt
              why: The statement binds reversible cycles too. Even a Carnot engine must reject heat.
            - text: It is impossible, as some heat must be rejected
              why: Heat must be rejected over a complete cycle, but a single expansion is not one.
            - text: It is impossible, as the gas must store some heat
              why: An ideal gas at constant temperature has constant internal energy, so it stores none.
        steps:
          - title: Check the student's energy balance
            text: |
              The internal energy of an ideal gas depends only on its temperature. So $\Delta U = 0$, and the work does equal the heat.
          - title: Check the conditions of the statement
            text: |
              It applies to a device that returns to its starting state. This gas is left with a larger volume and a lower pressure.
          - title: Try to close the cycle
            text: |
              Compressing it back beside the same reservoir takes at least 12 kJ of work. No net work remains, just as the statement demands.
        takeaway: One process can turn heat wholly into work, but a complete cycle cannot.
      - id: free-expansion-proof
        title: Why gas never gathers itself up
        skill: 4
        kind: chain
        prompt: |
          An ideal gas has rushed into a vacuum, doubling its volume at an unchanged temperature. Starting from the gas in this expanded state, order the proof that the process is irreversible.
        order:
          - text: Suppose that the gas shrinks back with no other effect
            why: This is what reversing the process would mean, and the proof sets out to refute it.
          - text: Let it push a piston out, warmed by one reservoir
            why: The gas must be in the smaller volume before it can expand and do work.
          - text: Note that a cycle has turned heat wholly into work
            why: Only after both changes is the gas back in its expanded state.
          - text: Reject the supposition, by Kelvin-Planck
            why: The statement can be invoked once a forbidden cycle has been built.
        steps:
          - title: Assume the opposite of what is to be shown
            text: |
              If the rush were reversible, the gas could return to half its volume and leave no trace elsewhere.
          - title: Complete a cycle with a process known to be possible
            text: |
              A slow isothermal expansion restores the larger volume. It takes in the heat $mRT\ln 2$, and delivers the same amount of work.
          - title: Find the contradiction
            text: |
              The pair is a cycle that makes work from a single reservoir. The expansion is certainly possible, so the free return is not.
        takeaway: To prove a process irreversible, show that its reverse would complete a cycle that the second law forbids.
      - id: coupled-machines
        title: An engine driving a refrigerator
        skill: 3
        kind: chain
        variants:
          - {Q: 100, n: 40, c: 2}
          - {Q: 200, n: 30, c: 3}
          - {Q: 150, n: 60, c: 1.5}
        let:
          W: Q * n / 100
          N: W * (c + 1) - Q
        prompt: |
          An engine said to be @{n}% efficient takes @{Q} kJ from the hot reservoir. All its work drives a refrigerator said to have a COP of @{c}, between the same two reservoirs. What would be the pair's net effect, and can both claims be true?
        figures:
          - alt: Engine E passes heat down from a hot reservoir to a cold one. Its work drives refrigerator R, which passes heat up between the same two.
            diagram: |
              rect -1.6,5.4 6.6,6.6 "Hot" red fill
              rect -1.6,-0.6 6.6,0.6 "Cold" blue fill
              circle 0,3 1
              text 0,3 "E"
              circle 5,3 1
              text 5,3 "R"
              arrow 0,5.4 0,4 "@{Q} kJ" mid left
              arrow 0,2 0,0.6
              arrow 5,0.6 5,2
              arrow 5,4 5,5.4
              arrow 1,3 4,3 "W" green mid above
              height 170
        choice:
          show: '@{abs(it[1])} kJ goes to the @{it[1] > 0 ? "hot" : "cold"} side, @{it[2] == 1 ? "and they can" : "so they cannot"}'
          right: {value: '[N, 0]'}
          wrong:
            - value: '[N, 1]'
              why: The work passes only between the two machines. Seen together, they lift heat with no input at all.
            - value: '[-N, 1]'
              why: That has the direction reversed. The refrigerator returns more heat to the hot side than the engine takes.
            - value: '[N + Q, 0]'
              why: That is the refrigerator's delivery alone, before subtracting what the engine takes.
        verify: 'cold = c * Q * n / 100 - Q * (1 - n / 100); near(answer[1], cold) and answer[2] == (cold > 0 ? 0 : 1)'
        steps:
          - title: Follow the energy through both machines
            text: |
              The engine makes @{W} kJ of work. With it, the refrigerator lifts @{c * W} kJ, and delivers
              $$@{c * W} + @{W} = @{N + Q}\ \text{kJ}$$
          - title: Draw one boundary around the pair
            text: |
              No work crosses it, so the cold side supplies whatever the hot side gains.
              $$@{N + Q} - @{Q} = @{N}\ \text{kJ}$$
          - title: Judge that net effect
            text: |
              Heat would move from cold to hot with no other change. The Clausius statement forbids this, so at least one claim is false.
        takeaway: Two claims that each look reasonable can be impossible together, so test their combined effect.
  - id: carnot-limits
    title: The Carnot Limits
    cards:
      - title: The best possible engine
        text: |
          All reversible engines between the same two reservoirs have the same efficiency, whatever their working fluid. With temperatures in **kelvins**, this **Carnot efficiency** is
          $$\eta_\text{max} = 1 - \frac{T_L}{T_H}$$
          It follows from the reversible ratio $Q_L/Q_H = T_L/T_H$. An irreversible engine does worse, and none does better.

          Between 500 K and 300 K, the limit is 40%. A claim of 35% is possible, and a claim of 45% is not.
      - title: The least work to move heat
        text: |
          A reversible cycle also sets the highest coefficients of performance:
          $$\text{COP}_R = \frac{T_L}{T_H - T_L}$$
          $$\text{COP}_{HP} = \frac{T_H}{T_H - T_L}$$
          Dividing the wanted heat flow by the best COP gives the least power. Between 250 K and 300 K, a refrigerator's limit is 5, so removing 10 kW takes at least 2 kW.

          A wider temperature gap hurts twice: it lowers the COP, and it drives more heat through the walls.
    problems:
      - id: test-the-claim
        title: Checking an engine's data sheet
        skill: 5
        variants:
          - {h: 327, c: 27, W: 60, L: 40, key: over}
          - {h: 527, c: 47, W: 45, L: 55, key: under}
          - {h: 477, c: 27, W: 90, L: 60, key: equal}
        let:
          n: W / (W + L)
          C: 1 - (c + 273) / (h + 273)
        prompt: |
          An engine runs between reservoirs at @{h} °C and @{c} °C. It is said to deliver @{W} kW while **rejecting** @{L} kW of heat. Taking 0 °C as 273 K, what should you conclude?
        choice:
          pick: key
          options:
            - id: over
              text: No engine can do this
              why: That needs an efficiency above the Carnot limit. Divide the work by the heat supplied, not the heat rejected.
            - id: under
              text: An irreversible engine can do this
              why: That needs an efficiency below the Carnot limit, which must be worked out in kelvins.
            - id: equal
              text: Only a reversible engine can do this
              why: That needs an efficiency exactly equal to the Carnot limit.
            - id: fluid
              text: It depends on the working fluid
              why: The Carnot limit depends on the two temperatures alone.
        verify: 'a = (W + L) / (h + 273); b = L / (c + 273); answer == (near(a, b) ? "equal" : (b > a ? "under" : "over"))'
        steps:
          - title: Find the efficiency being claimed
            text: |
              The heat supplied is the work plus the heat rejected.
              $$\frac{@{W}}{@{W} + @{L}} = @{n}$$
          - title: Find the limit for these reservoirs
            text: |
              The temperatures must be absolute.
              $$1 - \frac{@{c + 273}}{@{h + 273}} = @{C}$$
          - title: Compare the two
            text: |
              The claim @{key == "over" ? "exceeds the limit, so it breaks the second law" : (key == "under" ? "is below the limit, which leaves room for real losses" : "equals the limit, which leaves no room for any irreversibility")}.
        takeaway: An efficiency below the Carnot value is irreversible, equal to it is reversible, and above it is impossible.
      - id: cold-store-power
        title: The least power for a cold store
        skill: 6
        variants:
          - {c: 23, h: 27, Q: 12}
          - {c: 18, h: 32, Q: 20}
          - {c: 30, h: 25, Q: 8}
        let:
          L: 273 - c
          H: 273 + h
          W: Q * (H - L) / L
        prompt: |
          Heat leaks at @{Q} kW into a cold store kept at −@{c} °C. Its refrigerator rejects heat to air at @{h} °C. What is the least power that any refrigerator could use for this? Take 0 °C as 273 K.
        number:
          answer: W
          decimals: 2
          unit: kW
          slips:
            - value: Q * (H - L) / H
              why: That uses the COP of a heat pump, but the known heat flow is on the cold side.
            - value: Q + W
              why: That is the heat rejected to the air, most of which came from the store.
        verify: near((Q + answer) / (273 + h), Q / (273 - c))
        steps:
          - title: Put the temperatures on the absolute scale
            text: |
              The heat must be lifted from @{L} K to @{H} K, a gap of @{H - L} K.
          - title: Find the best coefficient of performance
            text: |
              Cooling is the purpose, so the cold temperature goes on top.
              $$\text{COP}_R = \frac{@{L}}{@{H - L}} \approx @{fix(L / (H - L), 3)}$$
          - title: Remove heat as fast as it leaks in
            text: |
              Any real machine has a lower COP, and needs more than
              $$\frac{@{Q}}{@{fix(L / (H - L), 3)}} \approx @{fix(W, 2)}\ \text{kW}$$
        takeaway: The least power is the heat load divided by the reversible coefficient of performance.
      - id: coolest-source
        title: How hot the source must be
        skill: 5
        kind: chain
        variants:
          - {n: 30, f: 60, c: 27}
          - {n: 20, f: 50, c: 33}
          - {n: 42, f: 70, c: 17}
        let:
          C: n / f
          L: c + 273
          H: L / (1 - C)
        prompt: |
          A type of solar engine achieves @{f}% of the Carnot efficiency for its reservoirs. With a sink at @{c} °C, what source temperature, in kelvins, gives it a thermal efficiency of @{n}%? Take 0 °C as 273 K.
        number:
          answer: H
          decimals: 0
          unit: K
          slips:
            - value: L / (1 - n / 100)
              why: That would do for a reversible engine. This one needs a higher limit, as it reaches only part of it.
            - value: c / (1 - C) + 273
              why: That uses Celsius temperatures in the Carnot ratio, and converts only afterward.
        verify: near(f * (answer - c - 273) / answer, n)
        steps:
          - title: Find the Carnot efficiency required
            text: |
              The target is only @{f}% of it.
              $$\frac{@{n / 100}}{@{f / 100}} = @{C}$$
          - title: Turn it into a temperature ratio
            text: |
              The Carnot efficiency is 1 minus that ratio.
              $$\frac{T_L}{T_H} = 1 - @{C} = @{1 - C}$$
          - title: Scale up from the sink
            text: |
              The sink is at @{L} K.
              $$T_H = \frac{@{L}}{@{1 - C}} = @{H}\ \text{K}$$
        takeaway: A target efficiency sets a lowest ratio of absolute temperatures, which real losses push higher.
      - id: heat-driven-chiller
        title: Cooling powered by heat
        skill: 6
        kind: chain
        variants:
          - {H: 400, L: 270, Q: 90}
          - {H: 500, L: 250, Q: 60}
          - {H: 375, L: 280, Q: 140}
        let:
          c: L / (300 - L)
          n: 1 - 300 / H
          W: Q / c
        prompt: |
          A chiller must remove @{Q} kW from a space at @{L} K. It uses no electricity, only heat from a source at @{H} K, and it rejects all its waste heat to air at 300 K. What is the least heat flow that it could draw from the source?
        choice:
          show: '@{fix(it, 1)} kW'
          right: {value: W / n}
          wrong:
            - value: W
              why: That is the least work. Only part of the source's heat can be turned into work.
            - value: W / (1 - L / H)
              why: That lets the engine reject heat into the cold space, in place of the air.
            - value: W * n
              why: That multiplies the work by the engine's efficiency. The heat must be larger than the work.
        verify: near(answer / H + Q / L, (answer + Q) / 300)
        steps:
          - title: Picture the best device as two simpler ones
            text: |
              All reversible designs perform alike. So imagine an engine between the source and the air, driving a refrigerator between the space and the air.
          - title: Find the work that the refrigerator needs
            text: |
              Its best COP is $@{L}/@{300 - L} = @{c}$.
              $$\dot W = \frac{@{Q}}{@{c}} = @{W}\ \text{kW}$$
          - title: Find the heat that can make that work
            text: |
              The engine's best efficiency is $1 - 300/@{H} = @{n}$.
              $$\frac{@{W}}{@{n}} = @{W / n}\ \text{kW}$$
        takeaway: The limit for heat-driven cooling is a Carnot engine's efficiency times a Carnot refrigerator's COP.
      - id: coldest-day
        title: The coldest day for a heat pump
        skill: 6
        kind: chain
        variants:
          - {k: 0.6, W: 1.5}
          - {k: 0.5, W: 2}
          - {k: 0.9, W: 1.2}
        let:
          D: sqrt(294 * W / k)
        prompt: |
          A house is kept at 21 °C (294 K). It loses @{k} kW for each kelvin by which it is warmer than outdoors. A reversible heat pump drawing on the outdoor air can use at most @{W} kW. What is the lowest outdoor temperature at which it can keep up?
        number:
          answer: 21 - D
          decimals: 1
          unit: °C
          slips:
            - value: 21 - W / k
              why: That delivers only the electrical power, as a resistance heater would.
            - value: 21 - sqrt(21 * W / k)
              why: That puts the indoor temperature into the COP in degrees Celsius.
            - value: D
              why: That is the gap between indoors and outdoors.
        verify: 'Q = k * (21 - answer); near(Q / 294, (Q - W) / (answer + 273))'
        steps:
          - title: Write the load and the COP in terms of the gap
            text: |
              With outdoors $\Delta T$ colder, the house needs $@{k}\,\Delta T$ kilowatts. The best heating COP is $294/\Delta T$.
          - title: Set the power to its limit
            text: |
              Power is the load over the COP, so the gap enters twice.
              $$\frac{@{k}\,(\Delta T)^2}{294} = @{W}$$
          - title: Solve for the gap
            text: |
              Only the positive root means heating.
              $$\Delta T = \sqrt{\frac{294 \times @{W}}{@{k}}} \approx @{fix(D, 1)}\ \text{K}$$
              That far below 21 °C is $@{fix(21 - D, 1)}$ °C.
        takeaway: The least power to heat a building grows with the square of the temperature gap.
