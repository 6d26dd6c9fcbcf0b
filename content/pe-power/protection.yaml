skills:
  - Select fuses, breakers and reclosers for load and interrupting duty
  - Set an overcurrent relay and find its operating time
  - Check coordination and equipment protection on time-current curves
  - Decide whether a differential relay trips, and set it
  - Set distance zones in secondary ohms and locate a fault
  - Apply directional, voltage, frequency and backup relays
lessons:
  - id: overcurrent-devices
    title: Interrupting Devices and Overcurrent Relays
    cards:
      - title: A breaker must interrupt what flows through it
        text: |
          Find the largest current that can pass through the device itself. Use the lowest impedance that the transformer's tolerance allows, and add the motors that feed the fault **through that device**.

          A rating is proved at a test X/R ratio. A higher system X/R keeps the DC offset alive longer, and the first peak is about
          $$\sqrt2\,I_\text{sym}\left(1 + e^{-\pi/(X/R)}\right)$$
          At X/R = 5 the bracket is 1.53, and at 10 it is 1.73. Scale the duty by the system's bracket over the test's.
      - title: Fuses and reclosers
        text: |
          A transformer's primary fuse must ride through magnetizing inrush, often taken as 12 times rated current for 0.1 s, and through cold-load pickup. Check such points against its **minimum-melting** curve. The smallest fuse that passes protects best.

          Most overhead faults are temporary. In a **fuse-saving** scheme, a recloser trips on a fast curve before any lateral fuse can melt, and recloses after the arc has gone out. If the fault is still there, it changes to a slow curve, so that the fuse isolates the lateral.
      - title: Pickup and time dial
        text: |
          An overcurrent relay's **pickup** lies above the heaviest load and well below the weakest fault. Its time depends on the multiple of pickup, $M$. The IEEE very inverse curve is
          $$t = \text{TD}\left(\frac{19.61}{M^2 - 1} + 0.491\right)$$
          With 200:5 CTs and a 5 A pickup, a 1,000 A fault gives $M = 5$. At a time dial (TD) of 1, the time is 1.31 s.

          An **instantaneous** element has no delay to coordinate with, so it is set above any current for a fault beyond the next device.
    problems:
      - id: fuse-saving-sequence
        title: A permanent fault on a fused lateral
        skill: 1
        prompt: |
          A feeder's recloser is set for one fast operation followed by delayed ones, and is coordinated for fuse saving. A tree falls and stays on a fused lateral. Put the events in order.
        order:
          - text: The recloser trips on its fast curve
            why: The fast curve lies below the fuse's melting curve, so it acts before the fuse can.
          - text: The whole feeder waits without voltage
            why: The open interval follows the trip, and would let a temporary arc die away.
          - text: The recloser closes and fault current returns
            why: The tree is still there when the open interval ends.
          - text: The fuse clears while the recloser is timing
            why: The recloser is now on its delayed curve, which lies above the fuse's clearing curve.
          - text: The recloser resets with the main line in service
            why: With the lateral isolated, only load current remains and the reset timer runs out.
        steps:
          - title: Give a temporary fault its chance to clear
            text: |
              The recloser cannot know that the fault is permanent. It beats the fuse with a fast trip, and leaves the feeder dead for a moment.
          - title: See what changes on the reclose
            text: |
              The fault current returns, but the recloser has moved to a slower curve. This time the fuse is the faster device.
          - title: Follow the recloser after the fuse opens
            text: |
              It never completes the delayed trip. It resets, and only the lateral's customers stay out.
        takeaway: Fuse saving needs the recloser's fast curve below the fuse and its delayed curve above it.
      - id: very-inverse-time
        title: Clearing time of a feeder fault
        skill: 2
        variants:
          - {N: 600, tap: 4, TD: 2, F: 3600, cy: 5}
          - {N: 400, tap: 6, TD: 1.5, F: 1920, cy: 3}
          - {N: 1200, tap: 3.5, TD: 0.8, F: 5040, cy: 5}
        let:
          M: F / (N / 5 * tap)
          t: TD * (19.61 / (M^2 - 1) + 0.491)
        prompt: |
          A relay on @{N}:5 CTs has a pickup of @{tap} A and a time dial (TD) of @{TD}. At $M$ times pickup, its time in seconds is
          $$t = \text{TD}\left(\frac{19.61}{M^2 - 1} + 0.491\right)$$
          It trips a @{cy}-cycle breaker on a 60 Hz system. How long does a @{commas(F)} A fault last?
        number:
          answer: t + cy / 60
          decimals: 2
          unit: s
          slips:
            - value: t
              why: That is when the relay closes its contact. The current flows until the breaker interrupts it.
            - value: TD * (19.61 / ((F / N)^2 - 1) + 0.491) + cy / 60
              why: That measures the fault in multiples of the CT's rating. The curve uses multiples of the @{tap} A pickup.
        verify: near(sqrt(1 + 19.61 / ((answer - cy / 60) / TD - 0.491)) * tap, F * 5 / N)
        steps:
          - title: Express the fault as a multiple of pickup
            text: |
              The relay picks up at $@{tap} \times @{N / 5} = @{tap * N / 5}$ primary amperes.
              $$M = \frac{@{F}}{@{tap * N / 5}} = @{M}$$
          - title: Find the relay's time
            text: |
              The time dial scales the whole curve, constant term included.
              $$@{TD}\left(\frac{19.61}{@{M^2 - 1}} + 0.491\right) \approx @{fix(t, 3)}\ \text{s}$$
          - title: Add the breaker
            text: |
              Its interrupting time starts at the trip signal.
              $$@{fix(t, 3)} + \frac{@{cy}}{60} \approx @{fix(t + cy / 60, 2)}\ \text{s}$$
        takeaway: Enter a relay curve with the multiple of pickup, and add the breaker's time to get the fault's duration.
      - id: pickup-window
        title: Acceptable range for a phase pickup
        skill: 2
        kind: chain
        variants:
          - {S: 8, V: 12.47, N: 600, F: 2200}
          - {S: 5, V: 13.8, N: 400, F: 1600}
          - {S: 15, V: 24.9, N: 500, F: 1900}
        let:
          IL: S * 1000 / (sqrt(3) * V)
          lo: 1.5 * IL / (N / 5)
          hi: F * sqrt(3) / 4 / (N / 5)
        prompt: |
          A @{V} kV feeder with wye-connected @{N}:5 CTs carries up to @{S} MVA. A three-phase fault at its far end draws @{commas(F)} A, and $Z_2 = Z_1$. The phase relay's pickup must be at least 150% of the greatest load. A bolted **line-to-line** fault anywhere on the feeder must give at least twice the pickup. The range of acceptable settings is most nearly:
        choice:
          show: '@{fix(it[1], 1)} A to @{fix(it[2], 1)} A'
          right: {value: '[lo, hi]'}
          wrong:
            - value: '[lo, hi * 2 / sqrt(3)]'
              why: That bases the upper limit on the three-phase fault. A line-to-line fault draws only 86.6% as much.
            - value: '[lo / 1.5, hi]'
              why: That puts the lower limit at the load itself, without the 150% margin.
            - value: '[lo / 1.5, hi * 2 / sqrt(3)]'
              why: That omits the margin over load, and takes the three-phase fault as the weakest.
        verify: near(answer[1] * N / 5 * sqrt(3) * V, 1500 * S) and near(2 * answer[2] * N / 5, abs(polar(1, -120) - polar(1, 120)) / (2 / F))
        steps:
          - title: Set the floor from the load
            text: |
              The greatest load is @{fix(IL, 1)} A, and the CT ratio is @{N / 5}.
              $$\frac{1.5 \times @{fix(IL, 1)}}{@{N / 5}} \approx @{fix(lo, 1)}\ \text{A}$$
          - title: Find the weakest phase fault
            text: |
              A line-to-line fault at the far end drives $\sqrt3$ times the phase voltage through twice the impedance.
              $$\frac{\sqrt3}{2} \times @{F} \approx @{fix(F * sqrt(3) / 2, 0)}\ \text{A}$$
          - title: Set the ceiling from that fault
            text: |
              The pickup may be at most half of it.
              $$\frac{@{fix(F * sqrt(3) / 2, 0)}}{2 \times @{N / 5}} \approx @{fix(hi, 1)}\ \text{A}$$
        takeaway: A pickup must clear the heaviest load and still see the weakest fault in its zone.
      - id: transformer-fuse-points
        title: Smallest fuse that survives energizing
        skill: 1
        kind: chain
        variants:
          - {S: 1000, V: 12.47, c: 3, key: f50}
          - {S: 1000, V: 13.8, c: 5, key: f65}
          - {S: 500, V: 4.16, c: 3, key: f80}
        let:
          I: S / (sqrt(3) * V)
          nm: '["40E", "50E", "65E", "80E"]'
          j1: 1 + count(filter([470, 600, 760, 960], f(q) = q <= 12 * I))
          j2: 1 + count(filter([145, 185, 235, 295], f(q) = q <= c * I))
        prompt: |
          A @{commas(S)} kVA three-phase transformer has a @{V} kV primary. Its primary fuses must not melt on inrush of 12 times rated current for 0.1 s, nor on cold-load pickup of @{c} times rated current for 10 s.

          Each fuse is listed with its minimum-melting currents at 0.1 s and at 10 s. Which is the smallest that is suitable?
        choice:
          pick: key
          shuffle: false
          options:
            - id: f40
              text: 40E (470 A, 145 A)
              why: It melts at 470 A in 0.1 s, below the @{fix(12 * I, 0)} A of inrush.
            - id: f50
              text: 50E (600 A, 185 A)
              why: '@{j1 > 2 ? "It fails at 0.1 s, where the inrush exceeds 600 A." : "It survives the inrush, but the cold load exceeds its 185 A at 10 s."}'
            - id: f65
              text: 65E (760 A, 235 A)
              why: '@{j1 > 3 ? "It carries the cold load, but the inrush exceeds its 760 A at 0.1 s." : "It passes both points, but so does a smaller fuse that protects the transformer better."}'
            - id: f80
              text: 80E (960 A, 295 A)
              why: A smaller fuse clears both the @{fix(12 * I, 0)} A and the @{fix(c * I, 0)} A points, and melts sooner on a fault.
        verify: 'ok(p, q) = min(p / 12, q / c) * sqrt(3) * V > S; answer == (ok(470, 145) ? "f40" : ok(600, 185) ? "f50" : ok(760, 235) ? "f65" : "f80")'
        steps:
          - title: Find the rated primary current
            text: |
              Both duties are multiples of it.
              $$I = \frac{@{S}}{\sqrt3 \times @{V}} \approx @{fix(I, 2)}\ \text{A}$$
          - title: Check the inrush point
            text: |
              $$12 \times @{fix(I, 2)} \approx @{fix(12 * I, 0)}\ \text{A}$$
              The smallest fuse that melts above this at 0.1 s is the @{nm[j1]}.
          - title: Check the cold-load point
            text: |
              $$@{c} \times @{fix(I, 2)} \approx @{fix(c * I, 0)}\ \text{A}$$
              At 10 s this needs the @{nm[j2]}. The fuse must pass both, so choose the @{nm[max(j1, j2)]}.
        takeaway: A transformer fuse's melting curve must lie to the right of every inrush and cold-load point.
      - id: feeder-breaker-duty
        title: Interrupting duty of a feeder breaker
        skill: 1
        kind: chain
        variants:
          - {S: 2000, Z: 5.75, A: 900, B: 600}
          - {S: 1500, Z: 5.0, A: 500, B: 700}
          - {S: 2500, Z: 6.5, A: 1300, B: 800}
        let:
          k: 1 / (sqrt(3) * 480)
          T: S * k / (0.925 * Z / 100)
          M: 4 * A * k
        prompt: |
          The @{commas(S)} kVA transformer shown is fed from an infinite bus. Its @{Z}% impedance has a manufacturing tolerance of ±7.5% of that value. Both motor groups are running, and each contributes 4 times its rated current to a fault. Take all contributions as in phase. The greatest symmetrical three-phase fault current through breaker **B** is most nearly:
        figures:
          - alt: The transformer feeds a 480 volt bus. Breaker A feeds @{A} kVA of motors, and breaker B feeds @{B} kVA of motors.
            circuit: |
              terminal 0,0.5
              xfmr 0,0.5 1,0.5
              wire 1,0.5 1.25,0.5
              bus 1.25,-0.25 1.25,1.25 480 V [above]
              breaker 1.25,0 2.25,0 A [above]
              breaker 1.25,1 2.25,1 B [below]
              wire 2.25,0 2.75,0
              wire 2.25,1 2.75,1
              motor 2.75,0 @{A} kVA [above]
              motor 2.75,1 @{B} kVA [below]
        choice:
          show: '@{fix(it, 1)} kA'
          right: {value: T + M}
          wrong:
            - value: T + M + 4 * B * k
              why: That is the total in the fault. B's own motors reach a fault on its load side without passing through it.
            - value: T
              why: That is the transformer's contribution alone. The motors on A also feed through B.
            - value: 0.925 * T + M
              why: That uses the nominal impedance. The unit delivered may be 7.5% lower.
        verify: c = circuit([["V",1,0,480/sqrt(3)], ["R",1,2,0.925*Z/100*230.4/S], ["R",1,2,0.25*230.4/A], ["R",2,0,0], ["R",1,0,0.25*230.4/B]]); near(answer * 1000, c.i[4])
        steps:
          - title: Place the fault for the worst duty
            text: |
              A fault on B's load terminals draws the transformer's current and group A's through the breaker. Group B feeds it from the other side.
          - title: Find the transformer's contribution
            text: |
              Its rated current is @{fix(S * k, 3)} kA, and its impedance may be as low as 92.5% of nominal.
              $$\frac{@{fix(S * k, 3)}}{0.925 \times @{Z / 100}} \approx @{fix(T, 2)}\ \text{kA}$$
          - title: Add the motors on the other feeder
            text: |
              Group A's rated current is @{fix(A * k, 3)} kA.
              $$@{fix(T, 2)} + 4 \times @{fix(A * k, 3)} \approx @{fix(T + M, 1)}\ \text{kA}$$
        takeaway: A breaker's duty includes only the sources whose current passes through it.
      - id: high-xr-duty
        title: Breaker rating on a highly inductive bus
        skill: 1
        kind: chain
        variants:
          - {R: 0.5, X: 7.0, t: 4.9}
          - {R: 0.3, X: 5.4, t: 6.6}
          - {R: 1.5, X: 18, t: 3.2}
        let:
          I: 480 / sqrt(3) / hypot(R, X)
          a: 1 + exp(-pi * R / X)
          b: 1 + exp(-pi / t)
        prompt: |
          A 480 V bus has a source impedance of $@{R} + j@{X}$ mΩ per phase. A breaker's symmetrical rms rating is proved in a test circuit with X/R = @{t}. In any circuit, take the first peak of a fault as
          $$\sqrt2\,I_\text{sym}\left(1 + e^{-\pi/(X/R)}\right)$$
          The smallest symmetrical rating whose tested peak covers a three-phase fault on this bus is most nearly:
        choice:
          show: '@{fix(it, 1)} kA'
          right: {value: I * a / b}
          wrong:
            - value: I
              why: That matches the symmetrical current, but this bus has more DC offset than the test had.
            - value: I * a
              why: That adds the bus's whole offset, with no credit for the offset that the test already included.
            - value: I * b / a
              why: That inverts the factor. A higher X/R calls for a larger rating.
        verify: off(q) = ode(f(w, y) = -y / q, 0, 1, pi); near(answer * (1 + off(t)), abs(480 / sqrt(3) / (R + 1i * X)) * (1 + off(X / R)), 1e-4)
        steps:
          - title: Find the symmetrical fault current
            text: |
              The phase voltage over milliohms gives kiloamperes.
              $$\frac{277.1}{\sqrt{@{R}^2 + @{X}^2}} \approx @{fix(I, 2)}\ \text{kA}$$
          - title: Compare the offsets of the bus and the test
            text: |
              The bus has an X/R of @{X / R}, so less of its offset has decayed by the first peak.
              $$1 + e^{-\pi/@{X / R}} \approx @{fix(a, 3)}$$
              $$1 + e^{-\pi/@{t}} \approx @{fix(b, 3)}$$
          - title: Equate the two peaks
            text: |
              The $\sqrt2$ is common to both and cancels.
              $$@{fix(I, 2)} \times \frac{@{fix(a, 3)}}{@{fix(b, 3)}} \approx @{fix(I * a / b, 1)}\ \text{kA}$$
        takeaway: Where the system's X/R exceeds the test's, a breaker needs a rating above the symmetrical fault current.
      - id: instantaneous-setting
        title: Instantaneous element ahead of a transformer
        skill: 2
        kind: chain
        variants:
          - {S: 10, V: 69, Z: 8, U: 500, N: 150}
          - {S: 2.5, V: 13.8, Z: 5.75, U: 200, N: 200}
          - {S: 20, V: 115, Z: 9, U: 1000, N: 200}
        let:
          I: S * 1000 / (sqrt(3) * V)
          X: Z / 100 + S / U
          n: N / 5
        prompt: |
          A @{S} MVA transformer with @{Z}% reactance is fed at @{V} kV from a source whose greatest short-circuit capacity is @{commas(U)} MVA. The instantaneous element on its wye-connected @{N}:5 primary CTs must be set to at least 175% of the symmetrical current for a three-phase secondary bus fault, and at least 12 times rated current for inrush. Its lowest setting is most nearly:
        choice:
          show: '@{fix(it, 0)} A'
          right: {value: 1.75 * I / X / n}
          wrong:
            - value: 12 * I / n
              why: That clears the inrush, but could trip on an offset fault beyond the transformer.
            - value: 175 * I / Z / n
              why: That assumes an infinite source, and so gives a higher setting than the lowest allowed.
            - value: I / X / n
              why: That is the through-fault current itself, with no margin for DC offset.
        verify: ohm = V^2 / U + Z / 100 * V^2 / S; near(answer * N / 5, max(1.75 * V * 1000 / sqrt(3) / ohm, 12000 * S / sqrt(3) / V))
        steps:
          - title: Find the greatest through-fault current
            text: |
              On the transformer's base, the source adds $@{S}/@{U} = @{S / U}$ pu.
              $$\frac{1}{@{Z / 100} + @{S / U}} \approx @{fix(1 / X, 2)}\ \text{pu}$$
          - title: See which requirement governs
            text: |
              $$1.75 \times @{fix(1 / X, 2)} \approx @{fix(1.75 / X, 2)}\ \text{pu}$$
              This is above the 12 pu needed for inrush, so it sets the pickup.
          - title: Convert to relay amperes
            text: |
              The rated primary current is @{fix(I, 2)} A, and the CT ratio is @{n}.
              $$\frac{@{fix(1.75 / X, 2)} \times @{fix(I, 2)}}{@{n}} \approx @{fix(1.75 * I / X / n, 0)}\ \text{A}$$
        takeaway: A transformer's primary instantaneous element must ignore both inrush and secondary faults.
      - id: upstream-time-dial
        title: Time dial across a voltage change
        skill: 2
        kind: chain
        variants:
          - {H: 69, L: 13.8, F: 6000, P: 600, TD: 1.0, N: 200, tap: 5}
          - {H: 34.5, L: 4.16, F: 11500, P: 960, TD: 1.5, N: 300, tap: 4}
          - {H: 115, L: 12.47, F: 9200, P: 720, TD: 2.0, N: 200, tap: 4.5}
        let:
          M1: F / P
          t1: TD * (19.61 / (M1^2 - 1) + 0.491)
          M2: F * L / H / (tap * N / 5)
          c: 19.61 / (M2^2 - 1) + 0.491
        prompt: |
          A @{H}–@{L} kV transformer supplies a feeder whose greatest three-phase fault is @{commas(F)} A. The feeder relay picks up at @{P} A of feeder current, with a time dial (TD) of @{TD}. The high-side relay has @{N}:5 CTs and a @{tap} A pickup. At $M$ times pickup, each relay's time in seconds is
          $$t = \text{TD}\left(\frac{19.61}{M^2 - 1} + 0.491\right)$$
          For a margin of 0.30 s between the relays at that fault, the high-side time dial is most nearly:
        choice:
          show: '@{fix(it, 2)}'
          right: {value: (t1 + 0.3) / c}
          wrong:
            - value: (t1 + 0.3) / (19.61 / ((M2 * H / L)^2 - 1) + 0.491)
              why: That gives the high-side relay the low-side current, without passing it through the transformer.
            - value: t1 / c
              why: That makes the two relays operate together, with no margin.
            - value: TD + 0.3
              why: That adds the margin to the time dial, which is a multiplier and not a time.
        verify: u(m) = 0.491 + 19.61 / (m - 1) / (m + 1); kva = sqrt(3) * L * F; near(answer * u(kva / sqrt(3) / H * 5 / N / tap) - TD * u(F / P), 0.3)
        steps:
          - title: Find the feeder relay's time
            text: |
              It sees $@{F}/@{P} \approx @{fix(M1, 2)}$ times its pickup.
              $$@{TD}\left(\frac{19.61}{@{fix(M1^2 - 1, 1)}} + 0.491\right) \approx @{fix(t1, 3)}\ \text{s}$$
          - title: Find the multiple seen on the high side
            text: |
              The transformer reduces the current to @{fix(F * L / H, 1)} A, against a pickup of $@{tap} \times @{N / 5} = @{tap * N / 5}$ A. So $M \approx @{fix(M2, 3)}$.
          - title: Find that relay's time for a dial of 1
            text: |
              Its time at any other dial is in proportion.
              $$\frac{19.61}{@{fix(M2, 3)}^2 - 1} + 0.491 \approx @{fix(c, 3)}\ \text{s}$$
          - title: Scale it to the time needed
            text: |
              It must wait for the feeder relay and the margin.
              $$\text{TD} = \frac{@{fix(t1, 3)} + 0.30}{@{fix(c, 3)}} \approx @{fix((t1 + 0.3) / c, 2)}$$
        takeaway: Coordinate relays in seconds, giving each the current on its own side of the transformer.
  - id: coordination-and-differential
    title: Coordination and Differential Protection
    cards:
      - title: Read coordination vertically
        text: |
          On a time-current plot, pick a current and compare times. The downstream device must finish before the upstream one commits, at every current that both can see.

          For two fuses, compare the downstream **total-clearing** time with 75% of the upstream **minimum-melting** time. The 25% allows for preheating. If the upstream fuse melts in 0.2 s, the downstream one must clear in 0.15 s.

          Across a delta-wye transformer, a secondary line-to-line fault draws 86.6% of the three-phase current, yet one primary line still carries 100% of its three-phase value.
      - title: Equipment has curves too
        text: |
          Protection must clear a fault before the equipment's damage curve is reached. A short fault gives a conductor no time to shed heat, so its limit is a fixed $I^2t$ that grows with the square of its area.

          A cable that withstands 20 kA for 0.1 s can take 10 kA for
          $$0.1\left(\frac{20}{10}\right)^2 = 0.4\ \text{s}$$
          Use the total time, relay plus breaker. If the cable must survive a failure of its own protection, use the backup's time.
      - title: Differential relays compare in with out
        text: |
          For load or an outside fault, the current $I_1$ entering a zone equals the current $I_2$ leaving it. The relay **operates** on $|I_1 - I_2|$. It **restrains** on the through current, commonly $(|I_1| + |I_2|)/2$, because CT errors grow with it.

          It trips only if the operating current exceeds both a minimum pickup and a set percentage of the restraint. Currents of 11 A and 9 A give $2/10 = 20\%$. On a transformer, first scale each current by its tap, including $\sqrt3$ for delta-connected CTs.
        figures:
          - alt: The trip boundary is flat at the minimum pickup and then rises along the slope. The relay trips above it and restrains below it.
            plot: |
              x 0..10 "Restraint current" bare
              y 0..4 "Operating current" bare
              axes height=120
              line 0,0.7 2.3,0.7 10,3
              text 3,2.6 "Trip"
              text 7.5,0.9 "Restrain"
      - title: Limits of differential protection
        text: |
          A ground fault a fraction $p$ of the way from a generator's neutral is driven by only $p$ times the phase voltage. With a neutral resistor, faults near the neutral draw too little to reach the pickup.

          A close outside fault can saturate one CT, which then looks like just its winding resistance. A **high-impedance** bus relay is set above the voltage that the other CTs develop in forcing the fault current through that winding and its leads. With 50 A and 1.2 Ω, that is 60 V before any margin.
    problems:
      - id: differential-decision
        title: Response of a generator differential relay
        skill: 4
        kind: chain
        variants:
          - {A: 9600, B: 8400, key: slope}
          - {A: 2400, B: 1680, key: trip}
          - {A: 240, B: 180, key: pickup}
          - {A: 1200, B: 1152, key: both}
        let:
          a: A / 240
          b: B / 240
          o: a - b
          r: (a + b) / 2
        prompt: |
          A generator differential relay has 1200:5 CTs at both ends of each winding, a minimum pickup of 0.3 A and a slope of 20%. Its restraint is the average of the two current magnitudes. Its record for one phase shows @{commas(A)} A entering the winding and @{commas(B)} A leaving, in phase and in primary amperes. What does the relay do?
        choice:
          pick: key
          options:
            - id: trip
              text: Trips, with pickup and slope both exceeded
              why: Its @{o} A of operating current would have to exceed both 0.3 A and the @{0.2 * r} A that the slope demands.
            - id: slope
              text: Holds, with only the pickup exceeded
              why: That needs an operating current above 0.3 A but under the slope's @{0.2 * r} A. It is @{o} A.
            - id: pickup
              text: Holds, with only the slope exceeded
              why: That needs an operating current above the slope's @{0.2 * r} A but under 0.3 A. It is @{o} A.
            - id: both
              text: Holds, with neither threshold exceeded
              why: The operating current of @{o} A is above @{min(0.3, 0.2 * r)} A, the lower of the two thresholds.
        verify: 'p = A - B > 0.3 * 1200 / 5; s = B / A < 0.9 / 1.1; answer == (p ? (s ? "trip" : "slope") : (s ? "pickup" : "both"))'
        steps:
          - title: Find the operating current in relay amperes
            text: |
              The CT ratio of 240 gives @{a} A and @{b} A.
              $$I_\text{op} = @{a} - @{b} = @{o}\ \text{A}$$
          - title: Find what the slope demands
            text: |
              It takes 20% of the average current.
              $$0.20 \times \frac{@{a} + @{b}}{2} = @{0.2 * r}\ \text{A}$$
          - title: Test both thresholds
            text: |
              The operating current is @{o > 0.3 ? "above" : "below"} the 0.3 A pickup and @{o > 0.2 * r ? "above" : "below"} the slope's @{0.2 * r} A. It must be above both, so the relay @{key == "trip" ? "trips" : "holds"}.
        takeaway: A percentage differential relay trips only when it is above both its minimum pickup and its slope.
      - id: unprotected-winding
        title: Stator coverage with a neutral resistor
        skill: 4
        kind: chain
        variants:
          - {V: 13.8, R: 20, N: 2000, p: 0.2}
          - {V: 4.16, R: 6, N: 1200, p: 0.25}
          - {V: 12.47, R: 36, N: 1500, p: 0.2}
        let:
          F: V * 1000 / sqrt(3) / R
          P: p * N / 5
        prompt: |
          An unloaded @{V} kV wye generator is grounded through @{R} Ω, and is the only ground source. Its differential relay has @{N}:5 CTs and picks up at @{p} A. Neglect winding impedance and restraint, and take voltage as proportional to turns. What percentage of each winding is protected against a solid ground fault?
        number:
          answer: 100 * (1 - P / F)
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * P / F
              why: That is the part next to the neutral that the relay cannot see.
            - value: 100 * (1 - P / F / sqrt(3))
              why: That drives the fault with line-to-line voltage. One winding makes only the phase voltage.
        verify: near(circuit([["V",1,0,(1-answer/100)*V*1000/sqrt(3)], ["R",1,0,R]]).i[2] * 5 / N, p)
        steps:
          - title: Find the current for a fault at the terminal
            text: |
              The whole phase voltage then lies across the resistor.
              $$\frac{@{V * 1000}}{\sqrt3 \times @{R}} \approx @{fix(F, 1)}\ \text{A}$$
          - title: Find the least current that the relay sees
            text: |
              The fault current passes through only one of its two CTs, so all of it is operating current.
              $$@{p} \times @{N / 5} = @{P}\ \text{A}$$
          - title: Locate the fault that just reaches pickup
            text: |
              The current is proportional to the distance from the neutral. Everything beyond that point is covered.
              $$1 - \frac{@{P}}{@{fix(F, 1)}} \approx @{fix(100 * (1 - P / F), 1)}\%$$
        takeaway: Limiting ground fault current leaves the neutral end of a winding outside the differential relay's reach.
      - id: fuse-selectivity-limit
        title: Limit of selectivity between two fuses
        skill: 3
        kind: chain
        variants:
          - {m: [2.0, 0.44, 0.11, 0.05, 0.028], c: [0.5, 0.15, 0.065, 0.043, 0.034], key: 4}
          - {m: [1.2, 0.26, 0.064, 0.029, 0.016], c: [0.45, 0.14, 0.055, 0.036, 0.028], key: 2}
          - {m: [3.1, 0.68, 0.16, 0.072, 0.04], c: [0.55, 0.17, 0.07, 0.045, 0.035], key: 6}
        let:
          j: key / 2 + 1
        prompt: |
          A main fuse feeds a branch fuse at the same voltage. The table gives the main's minimum-melting time and the branch's total-clearing time.

          | kA | Main (s) | Branch (s) |
          |---|---|---|
          | 1 | @{m[1]} | @{c[1]} |
          | 2 | @{m[2]} | @{c[2]} |
          | 4 | @{m[3]} | @{c[3]} |
          | 6 | @{m[4]} | @{c[4]} |
          | 8 | @{m[5]} | @{c[5]} |

          Load current and ambient heat may shorten the main's melting time by 25%. What is the highest listed current at which the pair is sure to be selective?
        number:
          answer: key
          unit: kA
          slips:
            - value: key + 2
              why: There the branch beats the main's published time, but not the time of a main that is already warm.
        verify: 'ka = [1, 2, 4, 6, 8]; answer == max(map(1:5, f(k) = c[k] / m[k] <= 0.75 ? ka[k] : 0))'
        steps:
          - title: State the test for selectivity
            text: |
              The branch must finish clearing before a preheated main starts to melt, which may be at 75% of its listed time. The margin narrows as the current rises.
          - title: Find the last current that passes
            text: |
              At @{key} kA the main may melt in
              $$0.75 \times @{m[j]} = @{0.75 * m[j]}\ \text{s}$$
              The branch has cleared by @{c[j]} s.
          - title: Confirm that the next one fails
            text: |
              At @{key + 2} kA the main may melt in
              $$0.75 \times @{m[j + 1]} = @{0.75 * m[j + 1]}\ \text{s}$$
              The branch needs @{c[j + 1]} s, so selectivity is assured only to @{key} kA.
        takeaway: Compare the downstream fuse's total clearing with 75% of the upstream fuse's minimum melting.
      - id: curve-crossing
        title: Where a relay overtakes a breaker
        skill: 3
        kind: chain
        variants:
          - {H: 12, P: 20, ti: 1.1, F: 32, N: 100}
          - {H: 4.16, P: 10, ti: 3.5, F: 26, N: 300}
          - {H: 13.8, P: 30, ti: 0.75, F: 46, N: 150}
        let:
          k: 480 / H / (N / 5)
        prompt: |
          The plot shows a @{H} kV–480 V transformer's primary relay and the total clearing time of its secondary main breaker, both against current **at 480 V**. The greatest secondary fault is @{F} kA. The relay has wye-connected @{N}:5 CTs.

          For selectivity, the relay's instantaneous pickup must be 1.6 times that fault. By how much must its present setting be raised, in relay amperes?
        figures:
          - alt: On logarithmic axes, the relay's curve lies above the breaker's until it drops vertically at @{P} kA. The breaker's curve is flat at 0.2 s beyond 6 kA.
            plot: |
              x 2..100 "Current at 480 V (kA)" log ticks=2,5,10,20,30,50,100
              y 0.01..100 "Time (s)" log
              axes height=200 legend
              line 4,90 6,14 8,6 @{P},@{ti} @{P},0.02 100,0.02 "Relay"
              line 3,20 6,5 6,0.2 100,0.2 "Breaker" dashed
        choice:
          show: '@{fix(it, 0)} A'
          right: {value: (1.6 * F - P) * k}
          wrong:
            - value: 1.6 * F * k
              why: That is the new setting, not the increase from the one plotted.
            - value: (F - P) * k
              why: That only reaches the symmetrical fault current, with no margin for DC offset.
            - value: (1.6 * F - 6) * k
              why: That reads the breaker's short-time pickup at 6 kA as the relay's present setting.
        verify: near(P * 1000 + answer * N / 5 * H * 1000 / 480, 1600 * F)
        steps:
          - title: Read the present pickup
            text: |
              The relay's curve drops vertically at @{P} kA. Between there and @{F} kA it lies below the breaker's, so the relay would trip for faults that the breaker should clear.
          - title: Find how far the drop must move
            text: |
              Stay in the plot's 480 V amperes for now.
              $$1.6 \times @{F} - @{P} = @{1.6 * F - P}\ \text{kA}$$
          - title: Refer the change to the relay
            text: |
              It passes through the transformer's ratio and then the CT ratio of @{N / 5}.
              $$\frac{@{(1.6 * F - P) * 1000} \times 480}{@{H * 1000} \times @{N / 5}} \approx @{fix((1.6 * F - P) * k, 0)}\ \text{A}$$
        takeaway: A time-current plot is drawn at one voltage, so refer each reading through the transformer and the CT.
      - id: cable-short-circuit-size
        title: Cable size for backup clearing
        skill: 3
        kind: chain
        variants:
          - {F: 25, t1: 0.02, t2: 0.4, cy: 5}
          - {F: 18, t1: 0.03, t2: 0.35, cy: 5}
          - {F: 36, t1: 0.02, t2: 0.3, cy: 3}
        let:
          K: 0.0297 * log10(484 / 324)
          t: t2 + cy / 60
        prompt: |
          A copper cable running at 90 °C may reach 250 °C in a fault. With area $A$ in circular mils, its limit is
          $$\left(\frac{I}{A}\right)^2t = 0.0297\log\frac{T_2 + 234}{T_1 + 234}$$
          where the logarithm is to base 10. The fault current is @{F} kA. The primary relay takes @{t1} s and the backup relay @{t2} s, and either trips a @{cy}-cycle breaker (60 Hz). Neglecting DC offset, the least area that survives a failure of the primary relay is most nearly:
        choice:
          show: '@{fix(it, 0)} kcmil'
          right: {value: F * sqrt(t / K)}
          wrong:
            - value: F * sqrt((t1 + cy / 60) / K)
              why: That relies on the primary relay, which is assumed to have failed.
            - value: F * sqrt(t2 / K)
              why: That ends the fault when the relay operates. It heats the cable until the breaker interrupts.
            - value: F * sqrt(t / K / log(10))
              why: That uses the natural logarithm, but the constant is for base 10.
        verify: near(ode(f(s, T) = (F / answer)^2 * log(10) / 0.0297 * (T + 234), 0, 90, t2 + cy / 60), 250, 1e-4)
        steps:
          - title: Find how long the fault lasts
            text: |
              The backup relay must time out, and then its breaker must open.
              $$@{t2} + \frac{@{cy}}{60} \approx @{fix(t, 4)}\ \text{s}$$
          - title: Evaluate the thermal allowance
            text: |
              The conductor goes from $T_1 = 90$ to $T_2 = 250$ °C.
              $$0.0297\log\left(\frac{484}{324}\right) \approx @{fix(K, 6)}$$
          - title: Solve for the area
            text: |
              The area is $I$ times the root of the time over that allowance. Kiloamperes give kcmil.
              $$@{F}\sqrt{\frac{@{fix(t, 4)}}{@{fix(K, 6)}}} \approx @{fix(F * sqrt(t / K), 0)}\ \text{kcmil}$$
        takeaway: The conductor area needed for a fault grows with the current and the square root of the total clearing time.
      - id: high-impedance-bus-setting
        title: Voltage setting of a bus differential relay
        skill: 4
        kind: chain
        variants:
          - {F: 40, N: 2000, Rc: 0.9, L: 400, r: 1.0, k: 1.5}
          - {F: 24, N: 1200, Rc: 0.6, L: 250, r: 1.6, k: 1.25}
          - {F: 48, N: 3000, Rc: 1.4, L: 600, r: 1.0, k: 1.5}
        let:
          I: F * 5000 / N
          RL: L * r / 1000
        prompt: |
          A high-impedance bus differential relay is connected at the junction of its @{N}:5 CTs. Each CT has a @{Rc} Ω winding. The farthest is @{L} ft from the junction, on wire of @{r} Ω per 1,000 ft. The worst external fault is a @{F} kA line-to-ground fault, in which the faulted feeder's CT may saturate completely. With a safety factor of @{k}, the lowest secure voltage setting is most nearly:
        choice:
          show: '@{fix(it, 0)} V'
          right: {value: k * I * (Rc + 2 * RL)}
          wrong:
            - value: k * I * (Rc + RL)
              why: That counts one lead. A ground fault's secondary current flows out and back.
            - value: k * I * 2 * RL
              why: That treats the saturated CT as a perfect short, but its winding resistance remains.
            - value: k * I * 2 * (Rc + RL)
              why: That counts a second CT winding. The healthy CTs' own drops lie outside the relay's terminals.
        verify: w = L * r / 1000; near(answer / k, circuit([["I",0,1,F*1000/(N/5)], ["R",1,2,w], ["R",2,3,Rc], ["R",3,0,w], ["R",1,0,1e9]]).v[1])
        steps:
          - title: Find what the healthy CTs deliver
            text: |
              Together they reproduce the whole fault current.
              $$\frac{@{F * 1000}}{@{N / 5}} = @{I}\ \text{A}$$
          - title: Find the path that it takes
            text: |
              The saturated CT makes no voltage, so the current is forced through its winding and both leads, in parallel with the relay.
              $$@{Rc} + 2 \times @{RL} = @{Rc + 2 * RL}\ \Omega$$
          - title: Set the relay above the resulting voltage
            text: |
              An internal fault has no such low path and drives the voltage far higher.
              $$@{k} \times @{I} \times @{Rc + 2 * RL} = @{fix(k * I * (Rc + 2 * RL), 0)}\ \text{V}$$
        takeaway: Set a high-impedance relay above the drop across one fully saturated CT and its leads.
      - id: delta-wye-margin
        title: Margin for a line-to-line fault
        skill: 3
        kind: chain
        variants:
          - {H: 69, L: 13.8, F: 5000, P: 200, TD: 1.0, Q: 800, TE: 0.8}
          - {H: 34.5, L: 4.16, F: 10000, P: 220, TD: 1.5, Q: 1400, TE: 1.3}
          - {H: 115, L: 13.8, F: 8000, P: 240, TD: 1.2, Q: 1500, TE: 1.1}
        let:
          M1: F * L / H / P
          M2: F * sqrt(3) / 2 / Q
          t1: TD * (28.2 / (M1^2 - 1) + 0.1217)
          t2: TE * (28.2 / (M2^2 - 1) + 0.1217)
          u1: TD * (28.2 / (0.75 * M1^2 - 1) + 0.1217)
          u2: TE * (28.2 / ((F / Q)^2 - 1) + 0.1217)
        prompt: |
          A three-phase fault on the secondary bus of a @{H}–@{L} kV delta-wye transformer draws @{commas(F)} A, and $Z_2 = Z_1$. Every phase has a relay on each side, with its pickup in that side's line amperes and a time dial (TD).

          | Side | Pickup | TD |
          |---|---|---|
          | High | @{P} A | @{TD} |
          | Low | @{commas(Q)} A | @{TE} |

          At $M$ times pickup, each relay's time in seconds is
          $$t = \text{TD}\left(\frac{28.2}{M^2 - 1} + 0.1217\right)$$
          For a bolted **line-to-line** fault on that bus, the margin between the fastest relay on each side is most nearly:
        choice:
          show: '@{fix(it, 2)} s'
          right: {value: t1 - t2}
          wrong:
            - value: t1 - u2
              why: That is the margin for a three-phase fault. The low side sees less current in this one, and is slower.
            - value: u1 - t2
              why: That reduces both sides to 86.6%. One high-side line still carries its full three-phase value.
            - value: u1 - u2
              why: That applies the 86.6% to the high side and leaves the low side at 100%, which is backward.
        verify: a = polar(1, 120); ib = (a^2 - a) * F / 2; hi = abs(2 * ib) * L / sqrt(3) / H; u(m) = 0.1217 + 28.2 / (m^2 - 1); near(answer, TD * u(hi / P) - TE * u(abs(ib) / Q))
        steps:
          - title: Time the low-side relay
            text: |
              The fault draws 86.6% of @{commas(F)} A, which is @{fix(M2, 3)} times pickup.
              $$@{TE}\left(\frac{28.2}{@{fix(M2^2 - 1, 2)}} + 0.1217\right) \approx @{fix(t2, 3)}\ \text{s}$$
          - title: Find the largest high-side current
            text: |
              The two faulted windings meet at one corner of the delta, where their currents add. That line carries $2/\sqrt3$ times 86.6%, the full three-phase value.
              $$@{F} \times \frac{@{L}}{@{H}} \approx @{fix(F * L / H, 0)}\ \text{A}$$
          - title: Time the high-side relay
            text: |
              That is @{fix(M1, 3)} times its pickup.
              $$@{TD}\left(\frac{28.2}{@{fix(M1^2 - 1, 2)}} + 0.1217\right) \approx @{fix(t1, 3)}\ \text{s}$$
          - title: Take the difference
            text: |
              $$@{fix(t1, 3)} - @{fix(t2, 3)} \approx @{fix(t1 - t2, 2)}\ \text{s}$$
              A three-phase study alone would have shown @{fix(t1 - u2, 2)} s.
        takeaway: Across a delta-wye transformer, a line-to-line fault is the tightest case for coordination.
      - id: transformer-mismatch
        title: Mismatch at the end of the tap range
        skill: 4
        kind: chain
        variants:
          - {S: 30, H: 115, L: 13.8, Nh: 200, Nl: 1500, Th: 3.8, Tl: 7.0}
          - {S: 20, H: 69, L: 12.47, Nh: 200, Nl: 1200, Th: 4.2, Tl: 6.4}
          - {S: 50, H: 138, L: 34.5, Nh: 300, Nl: 1000, Th: 3.5, Tl: 6.8}
        let:
          Ih: S * 1000 / (sqrt(3) * H)
          Il: S * 1000 / (sqrt(3) * 0.9 * L)
          a: Ih / (Nh / 5) / Th
          b: Il * sqrt(3) / (Nl / 5) / Tl
        prompt: |
          A @{S} MVA, @{H} kV delta to @{L} kV wye transformer has this differential scheme.

          | Side | CTs | Relay tap |
          |---|---|---|
          | High | @{Nh}:5, wye | @{Th} A |
          | Low | @{Nl}:5, delta | @{Tl} A |

          The relay divides each current by its tap. It operates on their difference and restrains on their average. With the load tap changer **lowering** the secondary voltage by 10%, the operating current for through load, as a percentage of restraint, is most nearly:
        choice:
          show: '@{fix(it, 1)}%'
          right: {value: 200 * abs(a - b) / (a + b)}
          wrong:
            - value: 200 * abs(a - 0.9 * b) / (a + 0.9 * b)
              why: That is the mismatch with the tap changer at neutral.
            - value: 200 * abs(a - 0.81 * b) / (a + 0.81 * b)
              why: That lowers the secondary current by 10%. For the same power, a lower voltage means more current.
            - value: 200 * abs(a - b / sqrt(3)) / (a + b / sqrt(3))
              why: That omits the $\sqrt3$ by which the delta-connected CTs raise the relay's current.
        verify: q = abs(1 - polar(1, -120)) * H / (0.9 * L) * Nh * Th / (Nl * Tl); near((200 + answer) / (200 - answer), max(q, 1 / q))
        steps:
          - title: Find the line currents for any one load
            text: |
              The percentage is the same at every load, so take @{S} MVA. That is @{fix(Ih, 1)} A at @{H} kV, and @{fix(Il, 1)} A at the lowered @{0.9 * L} kV.
          - title: Express each in multiples of its tap
            text: |
              Divide by the CT ratio and the tap. The delta CTs add a factor of $\sqrt3$.
              $$\frac{@{fix(Ih, 1)}}{@{Nh / 5} \times @{Th}} \approx @{fix(a, 4)}$$
              $$\frac{\sqrt3 \times @{fix(Il, 1)}}{@{Nl / 5} \times @{Tl}} \approx @{fix(b, 4)}$$
          - title: Compare the difference with the average
            text: |
              $$\frac{@{fix(b - a, 4)}}{@{fix((a + b) / 2, 4)}} \approx @{fix(200 * (b - a) / (a + b), 1)}\%$$
              The slope must exceed this, with room to spare for CT error.
        takeaway: A transformer differential's slope must cover the ratio mismatch at the far end of the tap range.
  - id: distance-and-system-relays
    title: Distance, Directional and Backup Relays
    cards:
      - title: A distance relay measures ohms
        text: |
          Voltage over current at the relay is the impedance to the fault. In relay terms,
          $$Z_\text{sec} = Z_\text{pri} \times \frac{\text{CT ratio}}{\text{VT ratio}}$$
          So 20 Ω with ratios of 200 and 1,000 is 4 Ω. Zone 1 trips at once and stops short of the far bus. Zone 2 reaches past it, with a delay.

          A ground element uses $V_a/(I_a + k_0\,3I_0)$, where $k_0 = (Z_0 - Z_1)/(3Z_1)$, so that it too measures positive-sequence ohms. Current fed in beyond the relay adds voltage drop, and makes a fault look farther away.
      - title: The mho circle
        text: |
          A mho element trips inside a circle through the origin, whose diameter is the reach $Z_R$ at the line's angle $\phi$. At another angle $\theta$, it reaches only
          $$Z_R\cos(\phi - \theta)$$
          Load appears as $\text{kV}^2/\text{MVA}$ ohms at its power factor angle. Heavy load at low voltage can enter the circle and trip a healthy line.
        figures:
          - alt: On the R-X plane, a circle passes through the origin with its diameter at 75 degrees. A chord at 30 degrees is the shorter reach toward load.
            diagram: |
              arrow -2,0 5,0 "R" gray tip
              arrow 0,-0.6 0,5.8 "X" gray tip
              circle 2.5<75 2.5 blue
              line 0,0 5<75 "Z_R" blue right
              line 0,0 3.536<30 orange
              point 5<30 "Load"
              height 160
      - title: Choose the quantity that reveals the trouble
        text: |
          Each relay function has a device number: 27 undervoltage, 32 reverse power, 40 loss of field, 46 negative-sequence current, 24 volts per hertz, 67 directional overcurrent and 81 frequency. A relay needs **direction** wherever the same fault current can pass either way.

          A **breaker-failure** timer starts with the trip signal. If current still flows when it expires, it trips every neighboring breaker.

          After a loss of generation, frequency initially falls at
          $$\frac{df}{dt} = \frac{f_0\,\Delta P}{2HS}$$
          A 10% deficit with $H = 5$ s gives 0.6 Hz/s at 60 Hz.
    problems:
      - id: generator-relay-functions
        title: Relays for four generator troubles
        skill: 6
        prompt: |
          None of these events is a short circuit in the generator. Match each to the relay function meant to detect it.
        match:
          - left: Steam valves close with the unit on line
            right: Reverse power (32)
            why: The machine stays in step and draws real power to spin the turbine.
          - left: One pole of the main breaker stays open
            right: Negative sequence (46)
            why: Unbalanced current makes a backward field that heats the rotor.
          - left: Full field is applied at half speed
            right: Volts per hertz (24)
            why: Core flux follows voltage over frequency, and can be excessive even below rated voltage.
          - left: The exciter fails under load
            right: Offset mho impedance (40)
            why: The machine draws heavy vars, so its apparent impedance moves toward the negative reactance axis.
        steps:
          - title: Follow the watts and the vars
            text: |
              Losing steam reverses the real power. Losing the field reverses the reactive power, which an impedance relay at the terminals sees as a negative reactance.
          - title: Look for unbalance
            text: |
              An open pole may leave every current below an overcurrent pickup, but it produces a large negative-sequence component.
          - title: Consider the flux in the iron
            text: |
              At low speed, a heavy field saturates the core while the voltage is still modest. Only the ratio of voltage to frequency shows it.
        takeaway: Pick the relay that measures the quantity which the abnormal condition changes most.
      - id: zone-one-reach
        title: Zone 1 reach in relay ohms
        skill: 5
        variants:
          - {V: 138, L: 40, r: 0.19, xl: 0.76, N: 1200, p: 80}
          - {V: 230, L: 65, r: 0.12, xl: 0.78, N: 2000, p: 85}
          - {V: 69, L: 18, r: 0.31, xl: 0.72, N: 600, p: 80}
        let:
          Z: L * hypot(r, xl)
          vt: V * 1000 / 115
          k: N / 5 / vt
        prompt: |
          A @{V} kV line is @{L} mi long, with $@{r} + j@{xl}$ Ω per mile. Its distance relay has @{N}:5 CTs, and VTs that give 115 V line to line at nominal voltage. Zone 1 is to cover @{p}% of the line. Its reach at the line angle, in secondary ohms, is most nearly:
        choice:
          show: '@{sig(it, 3)} Ω'
          right: {value: Z * p / 100 * k}
          wrong:
            - value: Z * k
              why: That is the whole line. Zone 1 must stop short of the far bus.
            - value: Z * p / 100 * k * sqrt(3)
              why: That forms the VT ratio from a line-to-neutral primary and a line-to-line secondary.
            - value: Z * p / 100
              why: That is the reach in primary ohms, before the instrument transformers.
        verify: amps = 1000; volts = abs(amps * (r + 1i * xl) * L * p / 100); near(answer, (volts * 0.115 / V) / (amps * 5 / N))
        steps:
          - title: Find the reach in primary ohms
            text: |
              Each mile has a magnitude of @{fix(hypot(r, xl), 4)} Ω.
              $$@{p / 100} \times @{L} \times @{fix(hypot(r, xl), 4)} \approx @{fix(Z * p / 100, 2)}\ \Omega$$
          - title: Find the two ratios
            text: |
              The CT ratio is @{N / 5}. Both VT voltages are line to line, so its ratio is $@{V * 1000}/115 = @{vt}$.
          - title: Scale to what the relay measures
            text: |
              The VT shrinks the numerator of $V/I$, and the CT shrinks the denominator.
              $$@{fix(Z * p / 100, 2)} \times \frac{@{N / 5}}{@{vt}} \approx @{sig(Z * p / 100 * k, 3)}\ \Omega$$
        takeaway: Secondary ohms are primary ohms times the CT ratio over the VT ratio.
      - id: parallel-line-direction
        title: Directional relays on parallel lines
        skill: 6
        kind: chain
        prompt: |
          Two identical lines join the only source to a load bus, as shown. Each of the four breakers has time-overcurrent relays. A fault on either line must leave the other in service. Which relays must be directional, and for which direction of current must they trip?
        figures:
          - alt: Two lines run from the source bus to the load bus. The upper has breaker 1 at the source and 2 at the load. The lower has breaker 3 at the source and 4 at the load.
            circuit: |
              generator 0,0.5
              wire 0,0.5 0.75,0.5
              bus 0.75,-0.25 0.75,1.25
              breaker 0.75,0 1.75,0 1 [above]
              wire 1.75,0 2.25,0
              breaker 2.25,0 3.25,0 2 [above]
              breaker 0.75,1 1.75,1 3 [below]
              wire 1.75,1 2.25,1
              breaker 2.25,1 3.25,1 4 [below]
              bus 3.25,-0.25 3.25,1.25
              load 3.25,0.5 4,0.5
        choice:
          right: 2 and 4, for current into their lines
          wrong:
            - text: 2 and 4, for current into the load bus
              why: That is the direction in the healthy line, so the wrong breaker would trip.
            - text: 1 and 3, for current into their lines
              why: Fault current at 1 and 3 can only flow that way, so direction adds nothing there. Relays 2 and 4 would still race.
            - text: 1 and 3, for current into the source bus
              why: With one source, fault current never flows that way, so the faulted line would stay connected.
        steps:
          - title: Trace the current to a fault on the upper line
            text: |
              One part arrives directly through 1. The rest goes out through 3, into the load bus through 4, and back into the upper line through 2.
          - title: Find the relays that magnitude cannot separate
            text: |
              Relays 2 and 4 carry the same current. Relay 2 must be faster for this fault, but 4 must be faster for a fault on the lower line, so no time settings can work.
          - title: Use what differs between them
            text: |
              Only in the faulted line does current leave the load bus. So 2 and 4 trip quickly for current into their lines, while 1 and 3 can be slower and nondirectional.
        takeaway: Where fault current can pass either way, direction provides the selectivity that time cannot.
      - id: breaker-failure-timer
        title: Window for a breaker-failure timer
        skill: 6
        kind: chain
        variants:
          - {T: 15, r: 1.5, b: 3, d: 1, m: 2, a: 0.5}
          - {T: 12, r: 1, b: 2, d: 1.5, m: 2, a: 1}
          - {T: 20, r: 2, b: 5, d: 1, m: 3, a: 1}
        let:
          lo: b + d + m
          hi: T - r - a - b
        prompt: |
          A breaker-failure timer starts when the line relay issues its trip, @{plural(r, "cycle")} after a fault begins. Every breaker interrupts in @{b} cycles. The current detector that stops the timer takes @{plural(d, "cycle")} to reset, and a security margin of @{m} cycles must follow. If the timer expires, a lockout relay takes @{plural(a, "cycle")} to trip the backup breakers.

          Stability requires backup clearing within @{T} cycles of the fault's start. What range of timer settings is acceptable?
        choice:
          show: '@{it[1]} to @{it[2]} cycles'
          right: {value: '[lo, hi]'}
          wrong:
            - value: '[lo + r, hi + r]'
              why: That measures the timer from the start of the fault. It starts only with the relay's trip.
            - value: '[lo, hi + b]'
              why: That ends the fault when the backup breakers are told to trip. They need @{b} cycles to interrupt.
            - value: '[lo - d, hi]'
              why: That stops the timer the moment the current ends, before the detector has reset.
        verify: near((r + answer[1]) - (r + b + d), m) and near(sum([r, answer[2], a, b]), T)
        steps:
          - title: Let a healthy breaker stop the timer
            text: |
              From the trip signal, the timer must outlast the interruption, the detector's reset and the margin.
              $$@{b} + @{d} + @{m} = @{lo}\ \text{cycles}$$
          - title: List what a failed breaker adds around the timer
            text: |
              The line relay comes before it. The lockout relay and the backup breakers come after.
              $$@{r} + @{a} + @{b} = @{r + a + b}\ \text{cycles}$$
          - title: Fit that chain inside the stability limit
            text: |
              $$@{T} - @{r + a + b} = @{hi}\ \text{cycles}$$
              Any setting from @{lo} to @{hi} cycles is both secure and fast enough.
        takeaway: A breaker-failure timer must outlast normal clearing, yet leave time for the backup breakers to act.
      - id: underfrequency-shed
        title: Frequency when a load block drops
        skill: 6
        kind: chain
        variants:
          - {S: 200, H: 4, G: 160, L: 200, f: 59.3, t: 0.2, cy: 6}
          - {S: 80, H: 3, G: 60, L: 78, f: 59.0, t: 0.25, cy: 5}
          - {S: 500, H: 5, G: 400, L: 550, f: 59.5, t: 0.15, cy: 6}
        let:
          k: 60 * (L - G) / (2 * H * S)
          T: t + cy / 60
        prompt: |
          A plant's generators, rated @{S} MVA in total with $H = @{H}$ s, are producing @{G} MW at 60 Hz. The utility tie opens and leaves them with @{L} MW of load. An underfrequency relay picks up at @{f} Hz, waits @{t} s, and trips @{cy}-cycle feeder breakers. Assume that the frequency keeps falling at its initial rate. When the load is shed, the frequency is most nearly:
        choice:
          show: '@{fix(it, 2)} Hz'
          right: {value: f - k * T}
          wrong:
            - value: f - k * t
              why: That is the frequency at the trip signal. It keeps falling while the breakers open.
            - value: f - 2 * k * T
              why: That divides by $H$ in place of $2H$, which doubles the rate of fall.
            - value: 60 - k * T
              why: That starts the delay when the tie opens. The relay starts timing only at @{f} Hz.
        verify: near(slope(W(q) = H * S * (q / 60)^2, 60) * (f - answer) / (t + cy / 60), L - G, 1e-4)
        steps:
          - title: Put the deficit on the machines' base
            text: |
              The inertia constant is stored energy per MVA of rating.
              $$\frac{@{L} - @{G}}{@{S}} = @{(L - G) / S}\ \text{pu}$$
          - title: Find how fast the frequency falls
            text: |
              The deficit is drawn from the rotors' kinetic energy, as the swing equation describes.
              $$\frac{60 \times @{(L - G) / S}}{2 \times @{H}} = @{k}\ \text{Hz/s}$$
          - title: Continue the fall past the pickup
            text: |
              The relay's delay and the breakers take @{fix(T, 3)} s together.
              $$@{f} - @{k} \times @{fix(T, 3)} \approx @{fix(f - k * T, 2)}\ \text{Hz}$$
        takeaway: Load is shed well below an underfrequency relay's setting, because the fall continues through every delay.
      - id: ground-fault-location
        title: Locating a ground fault
        skill: 5
        kind: chain
        variants:
          - {V: 42, I: 12, G: 9, x1: 0.8, x0: 2.6, ct: 240, vt: 1200}
          - {V: 51, I: 8, G: 5, x1: 0.75, x0: 2.55, ct: 400, vt: 2000}
          - {V: 30, I: 15, G: 10, x1: 0.7, x0: 2.38, ct: 120, vt: 600}
        let:
          k: (x0 - x1) / (3 * x1)
          c: V * vt / ct / x1
          J: I + k * G
        prompt: |
          During a bolted phase a to ground fault, a line relay records these **secondary** values: $V_a = @{V}$ V, $I_a = @{I}$ A, and a residual current $3I_0 = @{G}$ A in phase with $I_a$. The CT ratio is @{ct} and the VT ratio is @{commas(vt)}. The line has $X_1 = @{x1}$ and $X_0 = @{x0}$ Ω/mi, with negligible resistance. The distance to the fault is most nearly:
        choice:
          show: '@{fix(it, 1)} mi'
          right: {value: c / J}
          wrong:
            - value: c / I
              why: That divides by the phase current alone, ignoring the extra drop in the ground return.
            - value: c / (I + 3 * k * G)
              why: That applies $(X_0 - X_1)/X_1$ to the residual current. That factor goes with $I_0$, one third of it.
            - value: c / (I * (1 + k))
              why: That takes the residual current as equal to the phase current, which the record shows it is not.
        verify: near(answer * ct * (x1 * (I - G / 3) + x0 * G / 3), V * vt)
        steps:
          - title: Find the residual compensation factor
            text: |
              The zero-sequence part of the current meets more reactance than the rest.
              $$k_0 = \frac{@{x0} - @{x1}}{3 \times @{x1}} = @{k}$$
          - title: Find the positive-sequence reactance to the fault
            text: |
              Divide the voltage by the compensated current.
              $$\frac{@{V}}{@{I} + @{k} \times @{G}} \approx @{fix(V / J, 3)}\ \Omega$$
          - title: Convert relay ohms to miles
            text: |
              Primary ohms are larger by the VT ratio over the CT ratio, which is @{vt / ct}.
              $$\frac{@{fix(V / J, 3)} \times @{vt / ct}}{@{x1}} \approx @{fix(c / J, 1)}\ \text{mi}$$
        takeaway: Residual compensation lets a ground element measure distance in positive-sequence ohms.
      - id: zone-two-infeed
        title: Zone 2 coverage with an infeed
        skill: 5
        kind: chain
        variants:
          - {A: 20, B: 30, Z: 7.0, I1: 2.0, I2: 3.0}
          - {A: 16, B: 24, Z: 5.6, I1: 3.0, I2: 2.0}
          - {A: 30, B: 40, Z: 9.6, I1: 1.2, I2: 2.4}
        let:
          R: 5 * Z
          k: 1 + I2 / I1
        prompt: |
          The distance relay at bus A has a CT ratio of 240, a VT ratio of 1,200 and a zone 2 reach of @{Z} secondary ohms. All impedances have the same angle, and those shown are primary. For faults on line BC, take the source at B to add @{I2} kA for every @{I1} kA that passes the relay. How much of line BC does zone 2 cover?
        figures:
          - alt: A source feeds bus A. A line of @{A} ohms runs to bus B, which has a second source. A line of @{B} ohms runs on to bus C.
            circuit: |
              generator 0,0
              wire 0,0 1,0
              bus 0.75,-0.5 0.75,0.5 A [above]
              Z 1,0 2,0 @{A} Ω [above]
              wire 2,0 2.5,0
              bus 2.25,-0.5 2.25,1 B [above]
              wire 2.25,0.75 1.5,0.75
              generator 1.5,0.75
              Z 2.5,0 3.5,0 @{B} Ω [above]
              wire 3.5,0 3.75,0
              bus 3.75,-0.5 3.75,0.5 C [above]
        choice:
          show: '@{fix(it, 0)}%'
          right: {value: 100 * (R - A) / k / B}
          wrong:
            - value: 100 * (R - A) / B
              why: That is the coverage with the source at B out of service.
            - value: 100 * (R - A) / (k - 1) / B
              why: That puts only the infeed's current in line BC. The relay's own current flows there too.
            - value: 100 * R / k / B
              why: That applies the whole reach to line BC, although line AB uses @{A} Ω of it.
        verify: c = circuit([["I",0,1,I1], ["I",0,2,I2], ["R",1,2,A], ["R",2,0,B*answer/100]]); near((c.v[1] / 1200) / (I1 / 240), Z)
        steps:
          - title: Find the reach that is left at bus B
            text: |
              Convert the setting to primary ohms and take off line AB.
              $$@{Z} \times \frac{1200}{240} - @{A} = @{R - A}\ \Omega$$
          - title: Find how the infeed magnifies line BC
            text: |
              Both currents drop voltage there, but the relay divides by its own alone.
              $$\frac{@{I1} + @{I2}}{@{I1}} \approx @{fix(k, 3)}$$
          - title: Convert the apparent ohms to line length
            text: |
              The whole of BC would look like @{k * B} Ω.
              $$\frac{@{R - A}}{@{k * B}} = @{fix(100 * (R - A) / k / B, 0)}\%$$
        takeaway: Infeed makes faults beyond it look farther away, so a distance relay underreaches.
      - id: mho-load-limit
        title: Load limit of a long-reaching zone
        skill: 5
        kind: chain
        variants:
          - {V: 230, Z: 24, ang: 80, ct: 400, vt: 2000, th: 30}
          - {V: 138, Z: 18, ang: 75, ct: 240, vt: 1200, th: 25}
          - {V: 345, Z: 30, ang: 85, ct: 600, vt: 3000, th: 30}
        let:
          R: Z * vt / ct
          C: R * cosd(ang - th)
          U: 0.85 * V
        prompt: |
          A mho element on a @{V} kV line passes through the origin and has a reach of @{Z} secondary ohms at @{ang}°. The CT ratio is @{ct} and the VT ratio is @{commas(vt)}. In an emergency the voltage is 0.85 pu, and the line's balanced current lags it by @{th}°. The load at which the element operates is most nearly:
        choice:
          show: '@{commas(sig(it, 3))} MVA'
          right: {value: U^2 / C}
          wrong:
            - value: U^2 / R
              why: That uses the full reach, which applies only at @{ang}°.
            - value: V^2 / C
              why: That uses nominal voltage. At 0.85 pu the same load looks like a smaller impedance.
            - value: U^2 / (R * cosd(th))
              why: That takes the cosine of the load angle itself, in place of its difference from the relay's angle.
        verify: z = (0.85 * V / sqrt(3) / vt) / (polar(answer / (sqrt(3) * 0.85 * V), -th) / ct); near(abs(z - polar(Z / 2, ang)), Z / 2)
        steps:
          - title: Put the reach in primary ohms
            text: |
              This is the circle's diameter.
              $$@{Z} \times \frac{@{vt}}{@{ct}} = @{R}\ \Omega$$
          - title: Find the reach in the direction of load
            text: |
              The chord at @{th}° lies @{ang - th}° from the diameter.
              $$@{R}\cos(@{ang - th}^\circ) \approx @{fix(C, 2)}\ \Omega$$
          - title: Find the load that has this impedance
            text: |
              The line is at $0.85 \times @{V} = @{U}$ kV, and any heavier load falls inside the circle.
              $$S = \frac{@{U}^2}{@{fix(C, 2)}} \approx @{commas(sig(U^2 / C, 3))}\ \text{MVA}$$
        takeaway: Check a mho element's load limit at the load's angle and at depressed voltage.
