skills:
  - Scale secondary readings to primary values through CTs and VTs
  - Judge whether a current transformer can drive its burden
  - Get three-phase power and power factor from wattmeter readings
  - Turn revenue meter data into energy and demand
  - Assess insulation from corrected resistance and polarization index
  - Find ground resistance and soil resistivity from field tests
lessons:
  - id: instrument-transformers
    title: Instrument Transformers
    cards:
      - title: Ratios and connections
        text: |
          Multiply a secondary reading by the **ratio**: a 500:5 current transformer (CT) multiplies by 100, and a 4200:120 voltage transformer (VT) by 35. Then allow for the connection.

          - A window CT's nameplate assumes one pass of the primary. With $n$ passes, divide the ratio by $n$.
          - The leads from delta-connected CTs carry $\sqrt3$ times each CT's current under balanced load.
          - A VT reports the voltage across which it is wired, so note whether that is line to line or line to neutral.

          $$S = \sqrt3\,V_{LL}I = 3V_{LN}I$$
      - title: A CT must make voltage to drive its burden
        text: |
          A CT acts as a current source. To push $I_s$ through its own winding, the leads and the relay, its core must induce
          $$V_e = I_s(R_{CT} + R_\text{leads} + Z_\text{relay})$$
          That voltage takes an exciting current $I_e$, read from the excitation curve, which never reaches the relay. Past the curve's knee, $I_e$ grows quickly.

          With wye CTs, a ground fault's current goes out on one lead and back on another, so count **two** lead lengths. An open secondary is an infinite burden and produces dangerous voltage peaks. A shorted one is safe.
      - title: Reading a C rating
        text: |
          A C200 CT can hold 200 V at its terminals while delivering 20 times rated current, or 100 A, with no more than 10% ratio error. The rating is for the full winding. On a tap, the voltage falls in proportion to the turns in use.

          Take a C200, 1000:5 CT on its 800:5 tap, with a 1.5 Ω burden and a 12,000 A fault.
          $$V_\text{tap} = 200 \times \frac{800}{1000} = 160\ \text{V}$$
          $$V_\text{need} = \frac{12000}{160} \times 1.5 = 112.5\ \text{V}$$
          The tap is adequate for this symmetrical current.
    problems:
      - id: swap-live-ammeter
        title: Replacing an ammeter under load
        skill: 2
        prompt: |
          A working panel ammeter, the only burden on its CT, must be replaced while the feeder stays loaded. A shorting switch is fitted across the CT secondary. Put the actions in the safe order.
        order:
          - text: Close the shorting switch
            why: The secondary current needs another path before the meter's path is touched.
          - text: See the old meter fall to near zero
            why: The reading drops only once the short is in place, which proves that the switch has made contact.
          - text: Lift the old meter's leads
            why: With the short proved, opening the meter branch no longer opens the CT.
          - text: Land the leads on the new meter
            why: The leads are free only after they come off the old meter.
          - text: Open the shorting switch
            why: The short can go only when the new meter completes the secondary loop.
        steps:
          - title: Ask what an open secondary would do
            text: |
              The feeder fixes the primary current. With no secondary current to oppose it, all of it magnetizes the core, and the winding can develop peaks of several kilovolts.
          - title: Provide a second path and prove it
            text: |
              A short is the lightest burden that a CT can have. It diverts current from the meter, so a reading near zero shows that the short is sound.
          - title: Keep that path until the loop is whole again
            text: |
              Move the leads from the old meter to the new one with the short in place, and remove the short last.
        takeaway: A loaded CT must have a closed secondary path at every moment.
      - id: looped-window-ct
        title: Load measured through a looped window CT
        skill: 1
        kind: chain
        variants:
          - {N: 400, p: 2, A: 3.6, Vp: 480, v: 118}
          - {N: 300, p: 3, A: 4.1, Vp: 600, v: 117}
          - {N: 600, p: 4, A: 2.8, Vp: 480, v: 121}
        let:
          I: A * N / 5 / p
          V: v * Vp / 120
          S: sqrt(3) * V * I / 1000
        prompt: |
          One phase conductor of a balanced three-phase feeder passes @{p} times through the window of a @{N}:5 CT, whose ammeter carries @{A} A. A @{Vp}:120 V VT connected line to line gives @{v} V. The feeder's load is most nearly:
        choice:
          show: '@{commas(sig(it, 3), it < 100 ? 1 : 0)} kVA'
          right: {value: S}
          wrong:
            - value: S * p
              why: That uses the nameplate ratio, which holds for one pass. The core sees the line current @{p} times over.
            - value: S / sqrt(3)
              why: That is line voltage times line current, without the $\sqrt3$ of a three-phase load.
            - value: S * sqrt(3)
              why: That uses $3VI$, which needs the line-to-neutral voltage. This VT is wired line to line.
        verify: amps = answer * 1000 / 3 / (v * Vp / 120 / sqrt(3)); near(amps * p, A * N / 5)
        steps:
          - title: Balance the ampere-turns on the CT
            text: |
              A @{N}:5 window CT has @{N / 5} secondary turns, and the looped conductor makes @{p} primary turns.
              $$I = \frac{@{A} \times @{N / 5}}{@{p}} = @{I}\ \text{A}$$
          - title: Scale the voltage reading
            text: |
              The VT is across two lines, so this is the line-to-line voltage.
              $$V = @{v} \times \frac{@{Vp}}{120} = @{V}\ \text{V}$$
          - title: Combine the line quantities
            text: |
              The load is balanced, so one current stands for all three.
              $$S = \sqrt3(@{V})(@{I}) \approx @{commas(S * 1000)}\ \text{VA}$$
              That is @{sig(S, 3)} kVA.
        takeaway: Passing the primary through a window CT several times divides its ratio by the number of passes.
      - id: delta-ct-power
        title: Feeder power from relay panel readings
        skill: 1
        kind: chain
        variants:
          - {N: 800, A: 6.2, Vp: 7200, v: 119, pf: 0.88}
          - {N: 600, A: 5.4, Vp: 14400, v: 121, pf: 0.85}
          - {N: 1200, A: 7.1, Vp: 2400, v: 118, pf: 0.82}
        let:
          I: A / sqrt(3) * N / 5
          V: v * Vp / 120 / 1000
          P: 3 * V * I * pf / 1000
        prompt: |
          A balanced feeder has three @{N}:5 CTs with their secondaries in **delta**, and three @{Vp}:120 V VTs connected wye-wye. At the relay panel, each current lead carries @{A} A and each phase is @{v} V from neutral. The load's power factor is @{pf}. The real power is most nearly:
        choice:
          show: '@{sig(it, 3)} MW'
          right: {value: P}
          wrong:
            - value: P * sqrt(3)
              why: That takes the lead current as one CT's current. A lead from the delta carries the difference of two, which is $\sqrt3$ times as large.
            - value: P / sqrt(3)
              why: That puts the line-to-neutral voltage into $\sqrt3\,VI$, which needs the line-to-line voltage.
            - value: P / pf
              why: That is the apparent power in MVA, before the power factor is applied.
        verify: ct = answer * 1e6 / (3 * pf * v * Vp / 120) * 5 / N; near(abs(polar(ct, 0) - polar(ct, -120)), A)
        steps:
          - title: Get from the lead back to one CT
            text: |
              Each lead joins two CTs whose currents are 120° apart, so it carries $\sqrt3$ times either one.
              $$I_{CT} = \frac{@{A}}{\sqrt3} \approx @{sig(A / sqrt(3), 4)}\ \text{A}$$
          - title: Apply the two ratios
            text: |
              Wye-wye VTs reproduce the line-to-neutral voltage.
              $$I = @{sig(A / sqrt(3), 4)} \times @{N / 5} \approx @{sig(I, 4)}\ \text{A}$$
              $$V_{LN} = @{v} \times @{Vp / 120} = @{commas(V * 1000)}\ \text{V}$$
          - title: Add the power of three phases
            text: |
              Kilovolts times amperes gives kilowatts.
              $$\begin{aligned} P &= 3(@{V})(@{sig(I, 4)})(@{pf}) \\ &\approx @{commas(P * 1000)}\ \text{kW} \end{aligned}$$
              That is @{sig(P, 3)} MW.
        takeaway: Remove the factor that a delta CT connection adds before applying the CT ratio.
      - id: tapped-c-class
        title: Fault current limit on a CT tap
        skill: 2
        kind: chain
        variants:
          - {C: 400, full: 1200, tap: 600, Zb: 3.2}
          - {C: 800, full: 2000, tap: 1200, Zb: 6}
          - {C: 200, full: 600, tap: 450, Zb: 2.5}
        let:
          V: C * tap / full
          I: V / Zb * tap / 5
        prompt: |
          A C@{C}, @{full}:5 multiratio CT with fully distributed windings is used on its @{tap}:5 tap. The external burden, leads included, is @{Zb} Ω. Neglect winding resistance and DC offset. The largest primary current for which the rating assures a ratio error within 10% is most nearly:
        choice:
          show: '@{sig(it / 1000, 3)} kA'
          right: {value: I}
          wrong:
            - value: C / Zb * tap / 5
              why: That keeps all @{C} V, which only the full winding can produce.
            - value: 20 * tap
              why: Twenty times rated current is assured only up to @{V / 100} Ω on this tap, and the burden is larger.
            - value: I * tap / full
              why: That scales the voltage by the square of the turns. Induced voltage is proportional to the turns themselves.
        verify: near(answer / (tap / 5) * Zb / (tap / 5), C / (full / 5))
        steps:
          - title: Derate the class voltage for the tap
            text: |
              The core supports a fixed number of volts per turn, so fewer turns give less voltage.
              $$V = @{C} \times \frac{@{tap}}{@{full}} = @{V}\ \text{V}$$
          - title: Find the current which that voltage can drive
            text: |
              $$I_s = \frac{@{V}}{@{Zb}} = @{V / Zb}\ \text{A}$$
              This is below the class's 100 A ceiling, so the voltage is the limit.
          - title: Refer it to the primary
            text: |
              Use the ratio of the tap in service.
              $$I_p = @{V / Zb} \times \frac{@{tap}}{5} = @{commas(I)}\ \text{A}$$
        takeaway: A lower tap hurts twice, since it raises the secondary current and lowers the voltage available.
      - id: longest-ct-leads
        title: How far the relay can be from its CTs
        skill: 2
        kind: chain
        variants:
          - {N: 600, Vk: 280, Rc: 0.35, Rr: 0.3, F: 9600, r: 1.2}
          - {N: 1200, Vk: 420, Rc: 0.6, Rr: 0.25, F: 21000, r: 1.2}
          - {N: 800, Vk: 300, Rc: 0.45, Rr: 0.4, F: 12000, r: 1.9}
        let:
          Is: F / (N / 5)
          Z: Vk / 2 / Is
          RL: Z - Rc - Rr
          L: RL / 2 / r * 1000
        prompt: |
          Wye-connected @{N}:5 CTs have a knee voltage of @{Vk} V. The design rule is that a @{commas(F)} A symmetrical line-to-ground fault may need no more than **half** the knee voltage. The figure shows the faulted phase's secondary loop. The lead wire has @{r} Ω per 1,000 ft, and all burdens are resistive. The longest one-way run to the relay is most nearly:
        figures:
          - alt: The CT's current flows through its @{Rc} ohm winding, a phase lead, @{Rr} ohm of relay elements and a return lead.
            circuit: |
              I 0,1 0,0 CT
              R 0,0 1,0 Winding | @{Rc} Ω
              R 1,0 2,0 Phase lead
              R 2,0 2,1 Relay | @{Rr} Ω
              R 1,1 2,1 Return lead [below]
              wire 0,1 1,1
        choice:
          show: '@{commas(sig(it, 3))} ft'
          right: {value: L}
          wrong:
            - value: 2 * L
              why: That counts one lead, as for a balanced three-phase fault. Ground fault current also flows in the return lead.
            - value: (Z - Rr) / 2 / r * 1000
              why: That leaves out the winding's resistance. The knee voltage is internal, so it must drive that too.
            - value: (2 * Z - Rc - Rr) / 2 / r * 1000
              why: That lets the CT reach its full knee voltage, in place of the half that the rule allows.
        verify: w = answer * r / 1000; near(circuit([["I",0,1,F*5/N], ["R",1,2,Rc], ["R",2,3,w], ["R",3,4,Rr], ["R",4,0,w]]).v[1], Vk / 2)
        steps:
          - title: Find the secondary fault current
            text: |
              An unsaturated CT forces this current around the loop.
              $$I_s = \frac{@{F}}{@{N / 5}} = @{Is}\ \text{A}$$
          - title: Turn the voltage limit into a resistance limit
            text: |
              Half the knee voltage is @{Vk / 2} V.
              $$R_\text{loop} = \frac{@{Vk / 2}}{@{Is}} = @{Z}\ \Omega$$
          - title: See what is left for the leads
            text: |
              The winding and the relay use part of that allowance.
              $$@{Z} - @{Rc} - @{Rr} = @{RL}\ \Omega$$
          - title: Share it between the two wires
            text: |
              The current goes out on the phase lead and back on the return.
              $$\ell = \frac{@{RL}}{2 \times @{r}} \times 1000 \approx @{fix(L, 0)}\ \text{ft}$$
        takeaway: For a ground fault, a wye CT drives its own winding, the relay and two lengths of lead.
      - id: pickup-with-excitation
        title: Primary pickup from an excitation curve
        skill: 2
        kind: chain
        variants:
          - {Ip: 4, Zr: 4.2, Rl: 0.7}
          - {Ip: 5, Zr: 4.8, Rl: 1.1}
          - {Ip: 8, Zr: 3.4, Rl: 1.5}
        let:
          V: Ip * (Zr + Rl + 0.1)
          Ie: 'V < 25 ? 0.5 : V < 35 ? 1 : 2'
        prompt: |
          A 100:5 bushing CT has the excitation curve shown and a 0.1 Ω winding. It feeds a relay that picks up at @{Ip} A. The relay's burden is @{Zr} Ω, and the leads total @{Rl} Ω. Add impedances and currents as if they were in phase. What primary current just operates the relay?
        figures:
          - alt: On logarithmic axes, the exciting current is 0.2 A at 10 V, 0.5 A at 20 V, 1 A at 30 V and 2 A at 40 V. The curve then flattens.
            plot: |
              x 0.1..10 "Exciting current (A)" log ticks=0.1,0.2,0.5,1,2,5,10
              y 5..60 "Exciting voltage (V)" log ticks=5,10,20,30,40,60
              axes height=200
              curve 0.1,5 0.2,10 0.5,20 1,30 2,40 10,48
              point 0.2,10
              point 0.5,20
              point 1,30
              point 2,40
        number:
          answer: 20 * (Ip + Ie)
          decimals: 0
          tolerance: 2%
          unit: A
          slips:
            - value: 20 * Ip
              why: That treats the CT as ideal. Part of the ratio current excites the core and never reaches the relay.
            - value: 20 * (Ip - Ie)
              why: That subtracts the exciting current. The primary must supply it on top of the relay's current.
        verify: lost = answer / 20 - Ip; lost > 0.01 and near((30 + 10 * log2(abs(lost))) / (Zr + Rl + 0.1), Ip)
        steps:
          - title: Find the voltage that the core must induce
            text: |
              At pickup, @{Ip} A flows through the relay, the leads and the winding.
              $$V_e = @{Ip}(@{Zr} + @{Rl} + 0.1) = @{V}\ \text{V}$$
          - title: Read the cost of that voltage
            text: |
              At @{V} V the curve gives an exciting current of @{Ie} A, in secondary amperes.
          - title: Supply both currents from the primary
            text: |
              The exciting branch is in parallel with the burden, and the ratio is 20.
              $$I_p = 20(@{Ip} + @{Ie}) = @{20 * (Ip + Ie)}\ \text{A}$$
              An ideal CT would have needed only @{20 * Ip} A.
        takeaway: Exciting current raises a relay's true primary pickup, most of all on low-ratio CTs with heavy burdens.
  - id: power-and-revenue-metering
    title: Power and Revenue Metering
    cards:
      - title: What a wattmeter reads
        text: |
          A wattmeter reads its coil voltage times its coil current times the cosine of the angle between them. To predict any connection, sketch the phasors. In abc sequence with $V_{an}$ at 0°, $V_{ab}$ is at 30°, $V_{bc}$ at −90° and $V_{cb}$ at 90°. A balanced lagging load puts $I_a$ at $-\theta$ and $I_c$ at $120^\circ - \theta$.
        figures:
          - alt: V an points along 0 degrees, V ab leads it by 30 degrees and V bc lags it by 90 degrees. I a lags V an by theta.
            diagram: |
              arrow 0,0 3<0 "V_{an}" tip
              arrow 0,0 5.2<30 "V_{ab}" blue tip
              arrow 0,0 5.2<-90 "V_{bc}" blue tip
              arrow 0,0 3<-40 "I_a" orange tip
              angle 3<-40 0,0 3<0 "θ"
      - title: Two elements measure three wires
        text: |
          With current coils in lines a and c, and both voltage coils returned to b, a balanced load gives
          $$\begin{aligned} W_a &= V_LI_L\cos(30^\circ + \theta) \\ W_c &= V_LI_L\cos(30^\circ - \theta) \end{aligned}$$
          Their **signed** sum is $P$, and $Q = \sqrt3(W_c - W_a)$. The readings are equal only at unity power factor, and one is negative below 0.5.

          Readings of 10 kW and 20 kW mean $P = 30$ kW and $Q = 17.3$ kvar, so $\theta = 30^\circ$ and the power factor is 0.866.
      - title: From the meter to the bill
        text: |
          A transformer-rated meter sees secondary quantities. Its **multiplier** is the CT ratio times the VT ratio. The constant $K_h$ is secondary watt-hours per disk revolution, and $K_e$ is the same per pulse.

          **Demand** is the energy in an interval divided by the interval's length. A block interval restarts on the clock, while a rolling one slides forward by one subinterval at a time.

          With a multiplier of 400, 500 pulses of 0.6 Wh in 15 minutes give
          $$\frac{500 \times 0.6 \times 400}{1000 \times 0.25} = 480\ \text{kW}$$
          A month's average power factor comes from $\tan\theta = \text{kvarh}/\text{kWh}$.
    problems:
      - id: timed-disk
        title: Load from timing a meter disk
        skill: 4
        variants:
          - {Kh: 1.8, N: 400, Vp: 2400, n: 10, t: 48}
          - {Kh: 1.2, N: 200, Vp: 4200, n: 12, t: 64}
          - {Kh: 1.8, N: 100, Vp: 7200, n: 8, t: 45}
        let:
          W: Kh * n * 3600 / t
          M: N / 5 * Vp / 120
        prompt: |
          A polyphase watt-hour meter with $K_h = @{Kh}$ secondary Wh per revolution is fed by @{N}:5 CTs and @{Vp}:120 V VTs. Its disk makes @{n} revolutions in @{t} s. What is the customer's three-phase load?
        number:
          answer: W * M / 1000
          decimals: 0
          unit: kW
          slips:
            - value: W * N / 5 / 1000
              why: That applies only the CT ratio. The meter's voltage is stepped down as well.
            - value: W * M * sqrt(3) / 1000
              why: That adds a $\sqrt3$. The meter's elements already sum the power of all three phases.
        verify: near(integrate(f(s) = answer * 1000 * (5 / N) * (120 / Vp) / 3600 / Kh, 0, t), n)
        steps:
          - title: Find the power that the meter itself sees
            text: |
              Each turn is @{Kh} Wh, and a watt-hour is 3,600 watt-seconds.
              $$\frac{@{n} \times @{Kh} \times 3600}{@{t}} = @{W}\ \text{W}$$
          - title: Form the multiplier
            text: |
              Power is voltage times current, so the two ratios multiply.
              $$\frac{@{N}}{5} \times \frac{@{Vp}}{120} = @{M}$$
          - title: Scale up to the primary
            text: |
              A polyphase disk responds to total power, so no phase factor is needed.
              $$P = \frac{@{W} \times @{M}}{1000} \approx @{commas(W * M / 1000)}\ \text{kW}$$
        takeaway: A meter's multiplier is the CT ratio times the VT ratio, with no factor for the number of phases.
      - id: reversed-wattmeter
        title: Power factor of a lightly loaded motor
        skill: 3
        variants:
          - {A: 18.4, B: 3.2}
          - {A: 9.6, B: 4.1}
          - {A: 26.0, B: 7.5}
        let:
          P: A - B
          Q: sqrt(3) * (A + B)
        prompt: |
          Two wattmeters measure the input to a lightly loaded three-phase induction motor by the two-wattmeter method. One reads @{A} kW. The other deflects below zero, and reads @{B} kW after its current coil is reversed. The motor's power factor is most nearly:
        choice:
          show: '@{fix(it, 2)}'
          right: {value: 'P / hypot(P, Q)'}
          wrong:
            - value: cos(atan(sqrt(3) * (A - B) / (A + B)))
              why: That counts both readings as positive. A reading taken with a reversed coil is negative.
            - value: cos(atan((A + B) / P))
              why: That takes the difference of the readings as $Q$, without the $\sqrt3$.
            - value: Q / hypot(P, Q)
              why: That is $Q/S$, the sine of the angle. Power factor is $P/S$.
        verify: th = acosd(answer); near(cosd(30 + th) / cosd(30 - th), -B / A)
        steps:
          - title: Give each reading its sign
            text: |
              The coil was reversed only to bring the needle on scale, so that reading is negative.
              $$P = @{A} - @{B} = @{P}\ \text{kW}$$
          - title: Get reactive power from the difference
            text: |
              Subtracting a negative reading adds its size.
              $$Q = \sqrt3(@{A} + @{B}) \approx @{sig(Q, 4)}\ \text{kvar}$$
          - title: Complete the power triangle
            text: |
              $$\text{pf} = \frac{@{P}}{\sqrt{@{P}^2 + @{sig(Q, 4)}^2}} \approx @{fix(P / hypot(P, Q), 2)}$$
              It is below 0.5, as it must be when one meter reads backward.
        takeaway: A wattmeter that has to be reversed counts as negative and signals a power factor below 0.5.
      - id: rolling-demand
        title: Peak demand from pulse counts
        skill: 4
        kind: chain
        variants:
          - {c: [180, 210, 290, 330, 260, 170], Ke: 0.3, N: 200, Vp: 7200}
          - {c: [150, 300, 350, 280, 190, 160], Ke: 0.3, N: 400, Vp: 2400}
          - {c: [200, 140, 270, 250, 340, 120], Ke: 0.25, N: 100, Vp: 8400}
        let:
          M: N / 5 * Vp / 120
          w: '[sum(c[1:3]), sum(c[2:4]), sum(c[3:5]), sum(c[4:6])]'
          k: Ke * M / 1000
          E: max(w) * k
        prompt: |
          A meter on @{N}:5 CTs and @{Vp}:120 V VTs gives one pulse for each @{Ke} secondary Wh. The chart shows the pulses in six successive 5-minute subintervals, starting on the hour. The tariff uses a **rolling** 15-minute demand, updated every 5 minutes. The peak demand in this record is most nearly:
        figures:
          - alt: The six subintervals hold @{c[1]}, @{c[2]}, @{c[3]}, @{c[4]}, @{c[5]} and @{c[6]} pulses, in that order.
            plot: |
              categories "5" "10" "15" "20" "25" "30" title="Subinterval ending (min)"
              y 0..400 "Pulses" step=100
              bars @{c[1]} @{c[2]} @{c[3]} @{c[4]} @{c[5]} @{c[6]} values
        choice:
          show: '@{commas(sig(it, 3))} kW'
          right: {value: 4 * E}
          wrong:
            - value: 4 * k * max(w[1], w[4])
              why: That compares only the two clock quarter-hours. A rolling window also straddles them.
            - value: 12 * k * max(c)
              why: That is the highest 5-minute average. The tariff averages over 15 minutes.
            - value: E
              why: That is the energy of the peak window in kWh. It must still be divided by 0.25 h.
        verify: near(answer, max(map(1:4, f(j) = mean(c[j:j+2] * Ke * 3600 / 300))) * N * Vp / 600 / 1000)
        steps:
          - title: Slide a three-bar window along the record
            text: |
              The four possible windows hold @{w[1]}, @{w[2]}, @{w[3]} and @{w[4]} pulses. The largest is @{max(w)}.
          - title: Find the primary energy of one pulse
            text: |
              The multiplier is $@{N / 5} \times @{Vp / 120} = @{M}$.
              $$\frac{@{Ke} \times @{M}}{1000} = @{k}\ \text{kWh}$$
          - title: Average the energy over the window
            text: |
              Fifteen minutes is a quarter of an hour.
              $$D = \frac{@{max(w)} \times @{k}}{0.25} \approx @{commas(4 * E)}\ \text{kW}$$
        takeaway: A rolling interval catches a peak that block intervals would split in two.
      - id: adjusted-billing-demand
        title: Billing demand from register readings
        skill: 4
        kind: chain
        variants:
          - {a1: 4812, a2: 5232, b1: 2206, b2: 2556, d: 0.92, N: 300, Vp: 2400, ref: 0.90}
          - {a1: 7140, a2: 7650, b1: 3318, b2: 3678, d: 1.15, N: 100, Vp: 7200, ref: 0.95}
          - {a1: 1265, a2: 1595, b1: 604, b2: 914, d: 0.78, N: 200, Vp: 4800, ref: 0.90}
        let:
          M: N / 5 * Vp / 120
          a: a2 - a1
          b: b2 - b1
          pf: a / hypot(a, b)
          D: d * M
        prompt: |
          A meter on @{N}:5 CTs and @{Vp}:120 V VTs shows these **secondary** values for a month.

          | Register | Start | End |
          |---|---|---|
          | kWh | @{a1} | @{a2} |
          | kvarh | @{b1} | @{b2} |
          | Peak kW | reset | @{d} |

          If the month's average power factor is below @{ref}, the tariff multiplies the measured demand by @{ref} and divides it by that power factor. The billing demand is most nearly:
        choice:
          show: '@{commas(it)} kW'
          right: {value: D * ref / pf}
          wrong:
            - value: D
              why: That is the measured demand. The month's power factor is low enough to trigger the adjustment.
            - value: D / pf
              why: That adjusts all the way to unity power factor, but the tariff asks only for @{ref}.
            - value: D * pf / ref
              why: That inverts the adjustment, so that a poor power factor would earn a discount.
        verify: near(tan(acos(min(1, ref * d * N * Vp / 600 / answer))) * (a2 - a1), b2 - b1)
        steps:
          - title: Isolate this month's usage
            text: |
              The energy registers accumulate, so subtract their starting values.
              $$@{a2} - @{a1} = @{a}\ \text{kWh}$$
              $$@{b2} - @{b1} = @{b}\ \text{kvarh}$$
          - title: Find the average power factor
            text: |
              The multiplier is common to both registers and cancels.
              $$\text{pf} = \frac{@{a}}{\sqrt{@{a}^2 + @{b}^2}} \approx @{fix(pf, 4)}$$
          - title: Scale the demand register
            text: |
              The CT ratio is @{N / 5} and the VT ratio is @{Vp / 120}.
              $$@{d} \times @{N / 5} \times @{Vp / 120} = @{commas(D)}\ \text{kW}$$
          - title: Apply the tariff clause
            text: |
              The power factor is under @{ref}, so the demand is marked up.
              $$@{commas(D)} \times \frac{@{ref}}{@{fix(pf, 4)}} \approx @{commas(D * ref / pf)}\ \text{kW}$$
        takeaway: Take register differences for the month's power factor, and apply the multiplier to the demand.
      - id: cross-phase-wattmeter
        title: A wattmeter wired across the other two lines
        skill: 3
        kind: chain
        variants:
          - {V: 480, I: 60, W: 13.0}
          - {V: 208, I: 90, W: 7.5}
          - {V: 600, I: 45, W: 16.2}
        let:
          VI: V * I / 1000
          s: W / VI
          pf: sqrt(1 - s^2)
          P: sqrt(3) * VI * pf
        prompt: |
          A balanced lagging load draws @{I} A from a @{V} V (line to line), abc-sequence supply. One wattmeter has its current coil in line a and its voltage coil across $V_{bc}$, as shown. It reads @{W} kW. The load's total real power is most nearly:
        figures:
          - alt: Three lines feed a load. The wattmeter's current coil is in line a, and its voltage coil joins lines b and c.
            circuit: |
              terminal 0,0 a
              terminal 0,0.75 b
              terminal 0,1.75 c
              wire 0,0 0.5,0
              L 0.5,0 1.5,0 Current coil
              wire 1.5,0 2,0
              wire 0,0.75 2,0.75
              wire 0,1.75 2,1.75
              L 0.75,0.75 0.75,1.75 Voltage | coil [right]
              box 2,-0.25 3,2 Load
        choice:
          show: '@{fix(it, 1)} kW'
          right: {value: P}
          wrong:
            - value: sqrt(3) * W
              why: That is the load's reactive power in kvar. This connection responds to $\sin\theta$.
            - value: 3 * W
              why: That treats the reading as one phase's power, which would need the voltage coil from a to neutral.
            - value: VI * pf
              why: That has the right power factor but drops the $\sqrt3$ from the three-phase power.
        verify: th = acosd(answer * 1000 / (sqrt(3) * V * I)); near(re((polar(V, -120) - polar(V, 120)) / sqrt(3) * conj(polar(I, -th))), W * 1000)
        steps:
          - title: Find the angle between the two coil quantities
            text: |
              With $V_{an}$ at 0°, $V_{bc}$ is at −90° and $I_a$ is at $-\theta$. They are $90^\circ - \theta$ apart, so
              $$W = V_LI_L\sin\theta$$
          - title: Solve for the power factor
            text: |
              $$\sin\theta = \frac{@{W * 1000}}{@{V} \times @{I}} \approx @{fix(s, 4)}$$
              The cosine follows from the sine.
              $$\cos\theta = \sqrt{1 - @{fix(s, 4)}^2} \approx @{fix(pf, 4)}$$
          - title: Compute the power of all three phases
            text: |
              With the voltage in kilovolts, the result is in kilowatts.
              $$\begin{aligned} P &= \sqrt3(@{V / 1000})(@{I})(@{fix(pf, 4)}) \\ &\approx @{fix(P, 1)}\ \text{kW} \end{aligned}$$
        takeaway: A wattmeter with its voltage coil across the other two lines measures reactive power, not real power.
      - id: lost-meter-element
        title: Rebilling after a blown VT fuse
        skill: 3
        kind: chain
        variants:
          - {E: 42, pf: 0.85}
          - {E: 65, pf: 0.92}
          - {E: 28, pf: 0.80}
        let:
          th: acosd(pf)
          k: cosd(30 + th) / (sqrt(3) * pf)
        prompt: |
          A two-element meter serves a three-wire, abc-sequence load. One element uses $I_a$ with $V_{ab}$, and the other uses $I_c$ with $V_{cb}$. A blown fuse left the $V_{cb}$ element with no voltage for a month, in which the meter registered @{E} MWh. The load was balanced, at a steady @{pf} power factor lagging. The energy actually used is most nearly:
        choice:
          show: '@{sig(it, 3)} MWh'
          right: {value: E / k}
          wrong:
            - value: 2 * E
              why: That gives each element half of the energy, which is so only at unity power factor.
            - value: E / (1 - k)
              why: That gives the surviving element $\cos(30^\circ - \theta)$, which belongs to the element that failed.
            - value: E * sqrt(3) / cosd(30 + th)
              why: That recovers the apparent energy in MVAh. It still needs the power factor.
        verify: Ia = conj(polar(answer / pf, acosd(pf)) / 3); near(re((1 - polar(1, -120)) * conj(Ia)), E)
        steps:
          - title: Find the angle seen by the working element
            text: |
              $I_a$ lags $V_{an}$ by $\theta$, which is @{fix(th, 2)}° at this power factor, and $V_{ab}$ leads $V_{an}$ by 30°. The element's voltage and current are @{fix(30 + th, 2)}° apart.
          - title: Compare its power with the total
            text: |
              It measures $V_LI_L\cos(30^\circ + \theta)$ out of $\sqrt3\,V_LI_L\cos\theta$, and $V_LI_L$ cancels.
              $$\frac{\cos(@{fix(30 + th, 2)}^\circ)}{\sqrt3 \times @{pf}} \approx @{fix(k, 4)}$$
          - title: Scale up the registered energy
            text: |
              The power factor was steady, so that share held all month.
              $$E = \frac{@{E}}{@{fix(k, 4)}} \approx @{sig(E / k, 3)}\ \text{MWh}$$
        takeaway: The two elements of a three-wire meter share the load unequally unless the power factor is unity.
  - id: insulation-and-ground-tests
    title: Insulation and Ground Tests
    cards:
      - title: Insulation resistance depends on temperature
        text: |
          Warm insulation leaks more, so readings are compared at one reference temperature. A common rule halves the resistance for each 10 °C rise:
          $$R_{40} = R_T \times 2^{(T - 40)/10}$$
          A reading of 1,600 MΩ at 10 °C is only 200 MΩ at 40 °C.

          The **polarization index** (PI) is the 10-minute reading over the 1-minute reading. Dry, clean insulation keeps climbing, while steady leakage flattens the ratio toward 1. Temperature affects both readings alike, so the PI is not corrected.

          Leakage paths that share the test voltage are in parallel, so their conductances add.
      - title: Measuring an electrode
        text: |
          In a **fall-of-potential** test, current flows from the electrode to a remote current probe, and a potential probe is moved along the line between them. Close in, it misses part of the electrode's voltage rise. Far out, it picks up the current probe's own. In uniform soil, $V/I$ is the true resistance at about **62%** of the distance.

          A **clamp-on** tester needs no probes, but it reads a whole loop: the clamped electrode in series with all the others in parallel.
        figures:
          - alt: Apparent resistance rises steeply near the electrode, levels off through 62 percent of the distance, and rises again near the current probe.
            plot: |
              x 0..100 "Probe position (%)" step=20
              y 0..2 "V / I" bare
              axes height=120
              fn 1 + 4*(1/(100 - x) - 1/x - 1/100) on=4.1..95.5
              point 62,1 "62%" above
      - title: Measuring the soil
        text: |
          The four-pin (Wenner) test sets four shallow pins in a line, a distance $a$ apart. Current passes between the outer pins, and voltage is read between the inner ones. With $R = V/I$,
          $$\rho = 2\pi aR$$
          This is the apparent resistivity down to a depth of roughly $a$. Put $a$ in meters to get ohm-meters. Pins 5 m apart that give 4 Ω indicate
          $$\rho = 2\pi(5)(4) \approx 126\ \Omega\cdot\text{m}$$
    problems:
      - id: four-pin-test
        title: Soil resistivity from four pins
        skill: 6
        variants:
          - {D: 60, I: 40, V: 150}
          - {D: 30, I: 25, V: 310}
          - {D: 90, I: 50, V: 70}
        let:
          a: D / 3 * 0.3048
          R: V / I
          rho: 2 * pi * a * R
        prompt: |
          Four shallow pins are equally spaced in a line, with the two **outer** pins @{D} ft apart. A current of @{I} mA between the outer pins gives @{V} mV between the inner pins. With 1 ft = 0.3048 m, the apparent soil resistivity is most nearly:
        choice:
          show: '@{sig(it, 3)} Ω·m'
          right: {value: rho}
          wrong:
            - value: 3 * rho
              why: That uses the whole @{D} ft as the spacing. The formula takes the distance between neighboring pins.
            - value: rho / 0.3048
              why: That leaves the spacing in feet, which gives ohm-feet.
            - value: 2 * rho
              why: That uses $4\pi aR$, which is for electrodes buried deep enough for current to spread in a full sphere.
        verify: s = D * 0.3048 / 3; u(d) = answer * I / (2 * pi) * (1 / d - 1 / (3 * s - d)); near(u(s) - u(2 * s), V)
        steps:
          - title: Find the spacing between neighboring pins
            text: |
              Four pins make three equal gaps.
              $$a = \frac{@{D}}{3} \times 0.3048 = @{a}\ \text{m}$$
          - title: Form the measured resistance
            text: |
              Millivolts over milliamperes gives ohms.
              $$R = \frac{@{V}}{@{I}} = @{R}\ \Omega$$
          - title: Apply the geometry of surface pins
            text: |
              Current spreads from each shallow pin in a hemisphere, which gives $\rho = 2\pi aR$.
              $$\rho = 2\pi(@{a})(@{R}) \approx @{sig(rho, 3)}\ \Omega\cdot\text{m}$$
        takeaway: The Wenner spacing is the gap between neighboring pins, one third of the whole spread.
      - id: winding-acceptance
        title: Judging a stator insulation test
        skill: 5
        kind: chain
        variants:
          - {T: 20, R1: 320, R10: 880, key: lowr}
          - {T: 30, R1: 540, R10: 810, key: lowpi}
          - {T: 50, R1: 70, R10: 175, key: both}
          - {T: 20, R1: 280, R10: 448, key: neither}
        let:
          Rc: R1 * 2^((T - 40) / 10)
        prompt: |
          A motor's stator winding at @{T} °C reads @{R1} MΩ after 1 minute and @{R10} MΩ after 10 minutes. The owner requires a polarization index (PI) of at least 2.0, and a 1-minute resistance of at least 100 MΩ when corrected to 40 °C. Resistance halves for each 10 °C rise. Which requirements does the winding meet?
        choice:
          pick: key
          options:
            - id: both
              text: Both resistance and PI
              why: That needs 100 MΩ and a PI of 2.0. The corrected 1-minute value is @{Rc} MΩ and the PI is @{R10 / R1}.
            - id: lowr
              text: The PI only
              why: That needs a PI of 2.0 or more with under 100 MΩ. The PI, which takes no correction, is @{R10 / R1}, and the corrected resistance is @{Rc} MΩ.
            - id: lowpi
              text: The resistance only
              why: That needs 100 MΩ or more with a PI under 2.0. The resistance to judge is the corrected @{Rc} MΩ, not the raw reading, and the PI is @{R10 / R1}.
            - id: neither
              text: Neither of the two
              why: At least one limit is met, since the corrected resistance is @{Rc} MΩ and the PI is @{R10 / R1}.
        verify: 'okR = R1 >= 100 * 0.5^((T - 40) / 10); okP = R10 >= 2 * R1; answer == (okR ? (okP ? "both" : "lowpi") : (okP ? "lowr" : "neither"))'
        steps:
          - title: Bring the 1-minute reading to the reference temperature
            text: |
              The winding was @{abs(T - 40)} °C @{T < 40 ? "cooler" : "warmer"} than 40 °C, so it read @{T < 40 ? "higher" : "lower"} than it would there.
              $$R_{40} = @{R1} \times 2^{@{(T - 40) / 10}} = @{Rc}\ \text{M}\Omega$$
          - title: Take the ratio of the two readings
            text: |
              The same temperature factor would multiply both, so use them as read.
              $$\text{PI} = \frac{@{R10}}{@{R1}} = @{R10 / R1}$$
          - title: Hold each result against its limit
            text: |
              The resistance @{Rc >= 100 ? "meets" : "misses"} the 100 MΩ minimum, and the PI @{R10 / R1 >= 2 ? "meets" : "misses"} the minimum of 2.0.
        takeaway: Correct the resistance for temperature before judging it, but leave the polarization index alone.
      - id: fall-of-potential
        title: Ground potential rise from a probe traverse
        skill: 6
        kind: chain
        variants:
          - {D: 500, Rg: 1.8, I: 2, F: 4000, sp: 60}
          - {D: 400, Rg: 2.6, I: 1.5, F: 3000, sp: 70}
          - {D: 1000, Rg: 0.7, I: 5, F: 9000, sp: 55}
        let:
          u: map([0.2, 0.4, 0.62, 0.8], f(p) = round(Rg * I * (1 + 0.08 * (1 / (1 - p) - 1 / p - 1)), 1))
          R: u[3] / I
          Ig: F * sp / 100
        prompt: |
          A fall-of-potential test on an isolated ground grid in uniform soil injects @{I} A, with the current probe @{commas(D)} ft from the grid's center. The graph shows the voltage from the grid to the potential probe. In service, @{sp}% of a @{commas(F)} A ground fault will pass from this grid into the earth. The ground potential rise is most nearly:
        figures:
          - alt: The probe reads @{u[1]} V at @{0.2 * D} ft, @{u[2]} V at @{0.4 * D} ft, @{u[3]} V at @{0.62 * D} ft and @{u[4]} V at @{0.8 * D} ft.
            plot: |
              x 0..@{D} "Potential probe distance (ft)" step=@{D / 5}
              y 0..7 "Voltage (V)" step=1
              fn @{Rg * I}*(1 + 0.08*(@{D}/(@{D} - x) - @{D}/x - 1)) on=@{0.09 * D}..@{0.9 * D}
              point @{0.2 * D},@{u[1]} "@{fix(u[1], 1)} V" below-right
              point @{0.4 * D},@{u[2]} "@{fix(u[2], 1)} V" above
              point @{0.62 * D},@{u[3]} "@{fix(u[3], 1)} V" above
              point @{0.8 * D},@{u[4]} "@{fix(u[4], 1)} V" below-right
        choice:
          show: '@{commas(sig(it, 3))} V'
          right: {value: R * Ig}
          wrong:
            - value: u[2] / I * Ig
              why: That reads the curve at 40% of the distance, where the probe still misses part of the grid's rise.
            - value: u[4] / I * Ig
              why: That takes the farthest reading, which includes some of the current probe's own voltage drop.
            - value: R * F
              why: That sends the whole fault current into the earth. Only @{sp}% of it passes through the grid's resistance.
        verify: p = root(f(q) = 1 / (1 - q) - 1 / q - 1, 0.1, 0.9); abs(p - 0.62) < 0.005 and near(answer / (F * sp / 100), Rg, 0.005)
        steps:
          - title: Choose the reading that represents remote earth
            text: |
              In uniform soil the influences of the grid and the current probe cancel at 62% of the distance.
              $$0.62 \times @{D} = @{0.62 * D}\ \text{ft}$$
              The graph gives @{u[3]} V there.
          - title: Divide by the test current
            text: |
              That voltage is the grid's rise for @{I} A.
              $$R_g = \frac{@{u[3]}}{@{I}} = @{R}\ \Omega$$
          - title: Pass the earth's share of the fault through it
            text: |
              The rest returns on metallic paths such as neutrals and shield wires.
              $$@{sp / 100} \times @{F} \times @{R} = @{commas(R * Ig)}\ \text{V}$$
        takeaway: Read a fall-of-potential curve at 62% of the way to the current probe.
      - id: insulation-trend
        title: Comparing two years of insulation tests
        skill: 5
        kind: chain
        variants:
          - {T1: 35, R1: 900, T2: 18, kV: 5, uA: 4}
          - {T1: 42, R1: 600, T2: 27, kV: 2.5, uA: 2}
          - {T1: 38, R1: 1400, T2: 15, kV: 5, uA: 2.5}
        let:
          R2: kV / uA * 1000
          A: R1 * 2^((T1 - 40) / 10)
          B: R2 * 2^((T2 - 40) / 10)
        prompt: |
          Last year a generator winding had a 1-minute insulation resistance of @{commas(R1)} MΩ at @{T1} °C. This year, at @{T2} °C, it draws @{uA} μA after 1 minute at @{kV} kV DC. Resistance halves for each 10 °C rise. With both corrected to 40 °C, this year's resistance is what percentage of last year's?
        number:
          answer: 100 * B / A
          decimals: 0
          unit: '%'
          slips:
            - value: 100 * R2 / R1
              why: That compares the raw readings. This year's winding was cooler, which flatters it.
            - value: 100 * B / R1
              why: That corrects only this year's reading. Last year's was not taken at 40 °C either.
        verify: near(kV * 1000 / ode(f(T, R) = -log(2) / 10 * R, T1, R1 * answer / 100, T2), uA, 1e-4)
        steps:
          - title: Turn this year's current into a resistance
            text: |
              Volts over microamperes gives megohms.
              $$R = \frac{@{kV * 1000}}{@{uA}} = @{R2}\ \text{M}\Omega$$
          - title: Put both tests at the same temperature
            text: |
              Multiply each by $2^{(T - 40)/10}$, last year's and then this year's.
              $$@{R1} \times 2^{@{(T1 - 40) / 10}} \approx @{fix(A, 1)}\ \text{M}\Omega$$
              $$@{R2} \times 2^{@{(T2 - 40) / 10}} \approx @{fix(B, 1)}\ \text{M}\Omega$$
          - title: Compare the corrected values
            text: |
              $$\frac{@{fix(B, 1)}}{@{fix(A, 1)}} \approx @{fix(100 * B / A, 0)}\%$$
              The raw reading rose, yet the insulation has become worse.
        takeaway: A cooler test can hide a real fall in insulation resistance, so trend only corrected values.
      - id: clamp-on-rods
        title: A clamp-on reading on one of several rods
        skill: 6
        kind: chain
        variants:
          - {n: 4, Rm: 32}
          - {n: 3, Rm: 45}
          - {n: 5, Rm: 25}
        let:
          R: Rm * (n - 1) / n
        prompt: |
          A site's only connection to earth is @{n} identical rods, bonded together and far enough apart not to interact. A clamp-on ground tester around the lead to one rod reads @{Rm} Ω. Neglecting the bonding conductors' impedance, the resistance of the whole system to remote earth is most nearly:
        choice:
          show: '@{fix(it, 1)} Ω'
          right: {value: R / n}
          wrong:
            - value: Rm / n
              why: That takes the reading as one rod's resistance. It also includes the return through the other @{n - 1} rods.
            - value: R
              why: That is the resistance of one rod. The system has @{n} of them in parallel.
            - value: Rm
              why: That is the test loop, in which the clamped rod is in series with the others. Fault current uses them all in parallel.
        verify: rod = answer * n; near(circuit([["I",0,1,1], ["R",1,2,rod], ["R",2,0,rod / (n - 1)]]).v[1], Rm)
        steps:
          - title: Trace the loop that the clamp drives
            text: |
              Test current goes down the clamped rod, through the earth, and up the other @{n - 1} in parallel. With $R$ for each rod,
              $$R + \frac{R}{@{n - 1}} = @{Rm}\ \Omega$$
          - title: Solve for one rod
            text: |
              The left side is $@{n}R/@{n - 1}$.
              $$R = @{Rm} \times \frac{@{n - 1}}{@{n}} = @{R}\ \Omega$$
          - title: Combine the rods as a fault would use them
            text: |
              Current bound for remote earth goes down all @{n} together.
              $$R_g = \frac{@{R}}{@{n}} = @{fix(R / n, 1)}\ \Omega$$
        takeaway: A clamp-on tester reads one electrode plus its return path, which matters when the other electrodes are few.
      - id: three-conductor-cable
        title: Separating the leakage paths of a cable
        skill: 5
        kind: chain
        variants:
          - {A: 400, B: 720, T: 30}
          - {A: 300, B: 500, T: 35}
          - {A: 500, B: 600, T: 10}
        let:
          Rg: 3 * A
          Rp: 2 / (1 / B - 1 / Rg)
          k: 2^((T - 20) / 10)
        prompt: |
          A symmetrical three-conductor cable has one overall metal sheath and no individual shields. Model it with equal resistances from each conductor to the sheath, and equal resistances between each pair of conductors. Two tests are made at @{T} °C.

          - All three conductors joined, against the sheath: @{A} MΩ
          - One conductor against the other two, which are joined to the sheath: @{B} MΩ

          Resistance halves for each 10 °C rise. One conductor-to-conductor resistance of the model, corrected to 20 °C, is most nearly:
        choice:
          show: '@{commas(sig(it, 3))} MΩ'
          right: {value: Rp * k}
          wrong:
            - value: Rp * k / 2
              why: That is the two conductor-to-conductor paths in parallel. The tested conductor leaks to both of its neighbors.
            - value: Rp / k
              why: That corrects in the wrong direction. Insulation resistance is higher at the cooler temperature.
            - value: 2 * B * k
              why: That assigns all of the second test's leakage to the neighbors, but some goes straight to the sheath.
        verify: r = answer / 2^((T - 20) / 10); near(circuit([["I",0,1,1], ["R",1,0,3*A], ["R",1,0,r], ["R",1,0,r]]).v[1], B)
        steps:
          - title: See which paths carry current with the conductors joined
            text: |
              Joined conductors have no voltage between them, so only the three paths to the sheath conduct, in parallel.
              $$R_s = 3 \times @{A} = @{Rg}\ \text{M}\Omega$$
          - title: Write the conductance of the other test
            text: |
              The live conductor leaks to the sheath and to each of its two neighbors.
              $$\frac{1}{@{B}} = \frac{1}{@{Rg}} + \frac{2}{R_c}$$
          - title: Solve for the path between conductors
            text: |
              Subtract the sheath's conductance, then invert.
              $$R_c = \frac{2(@{B})(@{Rg})}{@{Rg} - @{B}} = @{commas(Rp)}\ \text{M}\Omega$$
          - title: Correct for temperature
            text: |
              At 20 °C the cable is @{T > 20 ? "cooler" : "warmer"} than in the test, so its resistance is @{T > 20 ? "higher" : "lower"}.
              $$@{commas(Rp)} \times 2^{@{(T - 20) / 10}} \approx @{commas(sig(Rp * k, 3))}\ \text{M}\Omega$$
        takeaway: An insulation test reads every path that has the test voltage across it, all in parallel.
