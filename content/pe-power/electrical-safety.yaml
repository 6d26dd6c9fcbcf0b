skills:
  - Size conductors and raceways from given ampacities, factors and fill limits
  - Size the conductors, protection and grounding of motor circuits
  - Check working space and overhead clearance against given limits
  - Classify a hazardous location and select equipment for it
  - Apply stated rules to emergency, health care and other special systems
  - Set boundaries and protective equipment for shock and arc flash
lessons:
  - id: conductors-and-raceways
    title: Conductors and Raceways
    cards:
      - title: How code questions work here
        text: |
          Each question states the rules and values that it needs, in our own words, and tests whether you can apply them. They are **for practice, not for design**. On the exam you must also find the rule yourself, so practice look-ups in the real NEC, NESC and NFPA 70E.

          Most sizing problems hide several separate requirements. Work out what each one demands, and let the most demanding govern. Note whether a rule sets a minimum or a maximum, because that decides which way to round to a standard size.
      - title: A conductor must pass two tests
        text: |
          **At the terminations**, the ampacity at their temperature rating must cover the noncontinuous load plus 125% of the continuous load. **Along the run**, the ampacity at the insulation's rating, times the ambient and bundling factors, must cover the actual load. The two tests are not stacked.

          A conductor rated 75 A at 90 °C, with factors of 0.91 and 0.80, may carry
          $$75 \times 0.91 \times 0.80 = 54.6\ \text{A}$$
          along its run. Heat goes with $I^2$, so the ambient factor is the square root of the ratio of allowable temperature rises.
      - title: Count heat for bundling and space for fill
        text: |
          **Bundling** counts conductors that make heat. A grounding conductor does not count, nor does a neutral that carries only the unbalance of a full three-phase circuit. Third harmonics add in a neutral, so one that serves mostly nonlinear load does count.

          **Fill** counts every conductor, by its area over the insulation. Five conductors of 0.12 in² at a 40% limit need
          $$\frac{5 \times 0.12}{0.40} = 1.5\ \text{in}^2$$
          of raceway. Conductors in parallel share current inversely with their impedances, which is why their lengths must match.
    problems:
      - id: hot-room-ampacity
        title: Ampacity in a boiler room
        skill: 1
        variants:
          - {I: 260, Tc: 90, Ta: 54, k: 0.8}
          - {I: 200, Tc: 75, Ta: 48, k: 0.7}
          - {I: 350, Tc: 90, Ta: 60, k: 0.8}
        let:
          r: (Tc - Ta) / (Tc - 30)
        prompt: |
          A conductor with @{Tc} °C insulation has an ampacity of @{I} A in a 30 °C ambient. It is to run through a boiler room at @{Ta} °C, in a raceway with a bundling factor of @{k}. Its temperature rise above ambient is proportional to the square of its current. What is its ampacity in the boiler room?
        number:
          answer: I * sqrt(r) * k
          decimals: 0
          unit: A
          slips:
            - value: I * r * k
              why: That scales the current with the allowable rise. Heat goes with current squared, so take the square root.
            - value: I * sqrt(r)
              why: That corrects for the ambient but not for the heat of the neighboring conductors.
        verify: near(Ta + (Tc - 30) * (answer / (k * I))^2, Tc)
        steps:
          - title: Compare the temperature rises allowed
            text: |
              The insulation's limit stays at @{Tc} °C. The rating assumes a rise of @{Tc - 30} °C, but the boiler room leaves only @{Tc - Ta} °C.
          - title: Convert the ratio of rises to a ratio of currents
            text: |
              The rise follows $I^2$.
              $$\sqrt{\frac{@{Tc - Ta}}{@{Tc - 30}}} \approx @{fix(sqrt(r), 4)}$$
          - title: Apply both factors
            text: |
              Hot air and bundling act together, so the factors multiply.
              $$@{I} \times @{fix(sqrt(r), 4)} \times @{k} \approx @{fix(I * sqrt(r) * k, 0)}\ \text{A}$$
        takeaway: An ambient correction factor is the square root of the ratio of allowable temperature rises.
      - id: spare-conduit-room
        title: Adding conductors to a conduit
        skill: 1
        variants:
          - {D: 2.067, n: 4, A: 0.1855, G: 0.0507, d: 0.216}
          - {D: 1.610, n: 3, A: 0.1158, G: 0.0366, d: 0.164}
          - {D: 2.469, n: 4, A: 0.3237, G: 0.0824, d: 0.254}
        let:
          T: pi * D^2 / 4
          a: pi * d^2 / 4
          U: n * A + G
          N: (0.4 * T - U) / a
        prompt: |
          A conduit with an inside diameter of @{D} in holds @{n} circuit conductors of @{A} in² each and one equipment grounding conductor of @{G} in². Conductors may fill 40% of its cross section. By fill alone, how many more conductors with an outside diameter of @{d} in may be added?
        choice:
          show: '@{it}'
          right: {value: floor(N)}
          wrong:
            - value: floor((0.4 * T - n * A) / a)
              why: That leaves out the grounding conductor. It carries no load, but it takes up space.
            - value: floor(0.4 * (T - U) / a)
              why: That takes 40% of the empty space. The limit applies to all the conductors together.
            - value: floor((T - U) / a)
              why: That fills the whole cross section, with no 40% limit.
        verify: fill(k) = (n * A + G) * 4 / (pi * D^2) + k * (d / D)^2; fill(answer) <= 0.4 and fill(answer + 1) > 0.4
        steps:
          - title: Find the area that may be filled
            text: |
              The limit is a share of the inside cross section.
              $$0.40 \times \frac{\pi(@{D})^2}{4} \approx @{fix(0.4 * T, 4)}\ \text{in}^2$$
          - title: Subtract everything already inside
            text: |
              The grounding conductor counts toward fill.
              $$@{n} \times @{A} + @{G} = @{U}\ \text{in}^2$$
              That leaves @{fix(0.4 * T - U, 4)} in².
          - title: Fit whole conductors into the remainder
            text: |
              Each new one takes $\pi(@{d})^2/4 \approx @{fix(a, 5)}$ in².
              $$\frac{@{fix(0.4 * T - U, 4)}}{@{fix(a, 5)}} \approx @{fix(N, 1)}$$
              The fill is a maximum, so round down to @{floor(N)}.
        takeaway: Every conductor counts toward raceway fill, whether or not it carries current.
      - id: count-current-carrying
        title: Ampacity in a shared raceway
        skill: 1
        kind: chain
        variants:
          - {I: 55, kt: 0.91, a: 1, b: 1}
          - {I: 75, kt: 0.87, a: 2, b: 1}
          - {I: 40, kt: 0.96, a: 1, b: 1}
        let:
          n: 3 * a + 4 * b
          k: 'n <= 9 ? 0.7 : 0.5'
          k0: 'n - b <= 6 ? 0.8 : 0.7'
        prompt: |
          A raceway holds @{a + b} three-phase, four-wire wye circuits and one equipment grounding conductor. Linear heating load is on @{plural(a, "circuit")}, and the remaining circuit feeds only computer power supplies. A neutral counts as current-carrying only if it carries substantial current with the phases balanced.

          Each conductor's base ampacity is @{I} A, and the ambient factor is @{kt}. Use a bundling factor of @{fix(k0, 2)} for up to @{n - 1} current-carrying conductors and @{fix(k, 2)} for more. The adjusted ampacity is most nearly:
        choice:
          show: '@{fix(it, 1)} A'
          right: {value: I * kt * k}
          wrong:
            - value: I * kt * k0
              why: That counts only the phase conductors. The power supplies' third harmonics add in their neutral.
            - value: I * k
              why: That applies only the more severe factor. The ambient and bundling factors both apply.
            - value: I * kt * k * 0.8
              why: That takes off a further 20% for continuous load, which is a rule for sizing and no part of the ampacity.
        verify: 'hot(h) = abs(1 + polar(1, -120 * h) + polar(1, 120 * h)) > 0.1 ? 1 : 0; c = a * (3 + hot(1)) + b * (3 + hot(3)); near(answer / I / kt, c <= 6 ? 0.8 : c <= 9 ? 0.7 : 0.5)'
        steps:
          - title: Decide which neutrals make heat
            text: |
              Balanced sinusoidal currents cancel in a neutral, so a heater circuit's does not count. Power supplies draw third harmonics, which are in phase in all three lines and add in the neutral.
          - title: Count the conductors
            text: |
              There are @{3 * (a + b)} phase conductors and one loaded neutral, making @{n}. The grounding conductor carries no load. The bundling factor is therefore @{fix(k, 2)}.
          - title: Apply the two factors together
            text: |
              Each reduces the heat that the conductor can shed.
              $$@{I} \times @{kt} \times @{fix(k, 2)} \approx @{fix(I * kt * k, 1)}\ \text{A}$$
        takeaway: A neutral that serves nonlinear load counts as a current-carrying conductor.
      - id: unequal-parallel-runs
        title: Parallel conductors of unequal length
        skill: 1
        kind: chain
        variants:
          - {L: [40, 48, 60], A: 380}
          - {L: [30, 40, 50], A: 310}
          - {L: [50, 55, 70], A: 420}
        let:
          T: A * (1 + L[1] / L[2] + L[1] / L[3])
        prompt: |
          An inspection finds that the three paralleled conductors of one phase are @{L[1]} ft, @{L[2]} ft and @{L[3]} ft long. Each has an ampacity of @{A} A as installed, and the same impedance per foot. Neglect connection resistance and mutual coupling. Until this is corrected, the largest phase current that overloads none of them is most nearly:
        choice:
          show: '@{commas(it)} A'
          right: {value: T}
          wrong:
            - value: 3 * A
              why: That assumes equal sharing. The shortest conductor has the least impedance and takes more than a third.
            - value: T * L[3] / L[1]
              why: That loads the longest conductor to its ampacity, which overloads the two shorter ones.
            - value: 3 * A * L[1] / L[3]
              why: That gives all three the current of the longest, although the shorter two carry more.
        verify: near(circuit([["I",0,1,answer], ["R",1,0,L[1]], ["R",1,0,L[2]], ["R",1,0,L[3]]]).i[2], A)
        steps:
          - title: Find which conductor reaches its limit soonest
            text: |
              All three have the same voltage drop, so current times length is the same for each. The @{L[1]} ft conductor carries the most, and may take @{A} A.
          - title: Find the other currents at that point
            text: |
              Each is smaller in the ratio of the lengths.
              $$@{A} \times \frac{@{L[1]}}{@{L[2]}} \approx @{fix(A * L[1] / L[2], 1)}\ \text{A}$$
              $$@{A} \times \frac{@{L[1]}}{@{L[3]}} \approx @{fix(A * L[1] / L[3], 1)}\ \text{A}$$
          - title: Add the three
            text: |
              Their impedance angles match, so the currents are in phase.
              $$@{A} + @{fix(A * L[1] / L[2], 1)} + @{fix(A * L[1] / L[3], 1)} \approx @{commas(T)}\ \text{A}$$
        takeaway: Among paralleled conductors the shortest overloads first, so unequal lengths waste ampacity.
      - id: harmonic-neutral-size
        title: Base ampacity for a harmonic-laden neutral
        skill: 1
        kind: chain
        variants:
          - {I: 150, h3: 60, h5: 35, k: 0.8}
          - {I: 200, h3: 70, h5: 40, k: 0.7}
          - {I: 90, h3: 50, h5: 30, k: 0.75}
        let:
          m: sqrt(1 + (h3 / 100)^2 + (h5 / 100)^2)
          F: I / m
          N: 3 * F * h3 / 100
        prompt: |
          Each phase of a balanced four-wire feeder carries @{I} A true rms. The third harmonic is @{h3}% of the fundamental and the fifth is @{h5}%; others are negligible. The combined derating factor for the raceway is @{k}. If the neutral's derated ampacity must cover its rms current, its minimum base ampacity is most nearly:
        choice:
          show: '@{fix(it, 0)} A'
          right: {value: N / k}
          wrong:
            - value: 3 * I * h3 / 100 / k
              why: That takes @{h3}% of the total rms current. The percentage is of the fundamental, which is smaller.
            - value: N / sqrt(3) / k
              why: That combines the three third harmonics by root sum of squares. They are in phase, so they add directly.
            - value: N
              why: That is the neutral's current. The base ampacity must be higher, so that enough is left after derating.
        verify: w(t) = sin(t) + h3 / 100 * sin(3 * t) + h5 / 100 * sin(5 * t); near((answer * k / I)^2, integrate(f(t) = (w(t) + w(t - 2 * pi / 3) + w(t + 2 * pi / 3))^2, 0, 2 * pi) / integrate(g(t) = w(t)^2, 0, 2 * pi), 1e-4)
        steps:
          - title: Extract the fundamental from the rms reading
            text: |
              Currents of different frequencies combine as a root sum of squares.
              $$\frac{@{I}}{\sqrt{1 + @{h3 / 100}^2 + @{h5 / 100}^2}} \approx @{fix(F, 1)}\ \text{A}$$
          - title: See which components reach the neutral
            text: |
              The fundamentals and the fifths form balanced sets and cancel. The thirds are shifted by three times 120°, so they are in phase.
              $$I_N = 3 \times @{h3 / 100} \times @{fix(F, 1)} \approx @{fix(N, 1)}\ \text{A}$$
          - title: Work back through the derating
            text: |
              Only @{k} of the base ampacity is usable.
              $$\frac{@{fix(N, 1)}}{@{k}} \approx @{fix(N / k, 0)}\ \text{A}$$
        takeaway: Third harmonics add in the neutral, which can then carry more current than any phase.
      - id: feeder-two-tests
        title: Choosing a feeder conductor
        skill: 1
        kind: chain
        variants:
          - {C: 140, N: 20, kt: 0.87, kb: 0.8, key: s3}
          - {C: 144, N: 5, kt: 0.96, kb: 0.8, key: s2}
          - {C: 100, N: 70, kt: 0.87, kb: 0.7, key: s4}
        let:
          T: 1.25 * C + N
          R: (C + N) / (kt * kb)
          nm: '["cable P", "cable Q", "cable R", "cable S"]'
          j1: 1 + count(filter([175, 200, 230, 255], f(q) = q < T))
          j2: 1 + count(filter([195, 225, 260, 290], f(q) = q < R))
        prompt: |
          A feeder with 90 °C insulation and 75 °C terminations carries @{C} A of continuous load and @{N} A of noncontinuous load. The ambient factor is @{kt} and the bundling factor is @{kb}.

          Its ampacity at the termination rating, with no factors, must cover the noncontinuous load plus 125% of the continuous load. Its ampacity at the insulation rating, with both factors, must cover the actual load.

          Each cable in stock is listed with its 75 °C and 90 °C ampacities. Which is the smallest that complies?
        choice:
          pick: key
          shuffle: false
          options:
            - id: s1
              text: Cable P (175 A, 195 A)
              why: Its 175 A at 75 °C is short of the @{T} A needed at the terminations, where the 90 °C value cannot be used.
            - id: s2
              text: Cable Q (200 A, 225 A)
              why: It passes at the terminations, but derates to @{fix(225 * kt * kb, 1)} A along the run, under the @{C + N} A load.
            - id: s3
              text: Cable R (230 A, 260 A)
              why: 'It derates to @{fix(260 * kt * kb, 1)} A against a load of @{C + N} A, @{R > 260 ? "so it would overheat along the run" : "but a smaller size passes too, since the 125% is not stacked on the factors"}.'
            - id: s4
              text: Cable S (255 A, 290 A)
              why: A smaller size passes both tests. Derating from the 75 °C value, or stacking the 125% on the factors, oversizes the feeder.
        verify: 'ok(p, q) = p - N >= 1.25 * C and q * kt * kb >= C + N; answer == (ok(175, 195) ? "s1" : ok(200, 225) ? "s2" : ok(230, 260) ? "s3" : ok(255, 290) ? "s4" : "none")'
        steps:
          - title: Test the terminations
            text: |
              $$1.25 \times @{C} + @{N} = @{T}\ \text{A}$$
              The smallest size with that much at 75 °C is @{nm[j1]}.
          - title: Test the run
            text: |
              Divide the actual load by both factors to get the 90 °C ampacity needed.
              $$\frac{@{C} + @{N}}{@{kt} \times @{kb}} \approx @{fix(R, 1)}\ \text{A}$$
              The smallest size with that much is @{nm[j2]}.
          - title: Let the stricter test govern
            text: |
              The conductor must pass both, so the @{j1 > j2 ? "terminations decide" : "run decides"}, and the choice is @{nm[max(j1, j2)]}.
        takeaway: Size a conductor separately for its terminations and for its conditions of use, and take the larger.
  - id: motor-circuits
    title: Motor Circuits
    cards:
      - title: Two devices share the protection
        text: |
          A motor draws about six times its running current to start, so one device cannot do everything. The **overload relay** guards against sustained overcurrent, and is set from the motor's **nameplate** current. The **fuse or breaker** clears short circuits and ground faults, and may be rated well above the conductor's ampacity so that it rides through starting.

          Conductors and the short-circuit device are sized from a **tabulated** full-load current (FLC), which covers any replacement motor. An overload relay must be set for the current that actually passes through it. A capacitor at the motor removes reactive current from it, and inside a delta it sees only $1/\sqrt3$ of the line current.
      - title: One motor and then several
        text: |
          One motor's conductors need 125% of its FLC. A feeder needs 125% of the **largest** FLC plus 100% of the others that can run with it.

          Take motors of 40 A and 22 A, with branch breakers of 100 A and 60 A. The feeder's ampacity must be at least
          $$1.25 \times 40 + 22 = 72\ \text{A}$$
          Its breaker may not exceed the largest branch device plus the other FLCs, $100 + 22 = 122$ A, so round **down** to a standard size. A branch device, by contrast, may usually round up. See NEC Article 430.
      - title: The ground path must keep up
        text: |
          An equipment grounding conductor is sized from the rating of the device that must clear the fault. When the phase conductors are enlarged, as for voltage drop on a long run, the grounding conductor grows by the same ratio of **areas**, so that the fault loop keeps a low impedance.

          If the phases go from 26,240 to 41,740 circular mils (cmil), a 10,380 cmil grounding conductor must grow to
          $$10380 \times \frac{41740}{26240} \approx 16500\ \text{cmil}$$
          Neglecting reactance, a three-phase run of one-way length $L$ drops $\sqrt3\,KIL/A$ volts, where $K$ is the resistivity.
    problems:
      - id: motor-branch-values
        title: Four currents of one motor circuit
        skill: 2
        variants:
          - {F: 65, N: 60}
          - {F: 124, N: 116}
        prompt: |
          A continuous-duty motor has a tabulated full-load current of @{F} A and a nameplate current of @{N} A. Use 125% for the conductors, 125% for the overload relay, 115% for the disconnect and 175% for time-delay fuses. Only the device that guards this particular motor against overheating is based on its nameplate. Match each item to its value, before any rounding to standard sizes.
        match:
          - left: Minimum conductor ampacity
            right: '@{1.25 * F} A'
            why: The wiring must suit any motor of this rating, so it takes 125% of the tabulated @{F} A.
          - left: Maximum overload setting
            right: '@{1.25 * N} A'
            why: The relay protects this motor's windings, so it takes 125% of the nameplate @{N} A.
          - left: Minimum disconnect rating
            right: '@{1.15 * F} A'
            why: The disconnect stays when the motor is replaced, so it takes 115% of the tabulated current.
          - left: Calculated fuse limit
            right: '@{1.75 * F} A'
            why: The fuses must ride through starting, so they take 175% of the tabulated current.
        steps:
          - title: Pick out the device that protects the windings
            text: |
              That is the overload relay, so it follows the nameplate.
              $$1.25 \times @{N} = @{1.25 * N}\ \text{A}$$
          - title: Size the parts that carry the running load
            text: |
              The conductors and the disconnect use the tabulated current.
              $$1.25 \times @{F} = @{1.25 * F}\ \text{A}$$
              $$1.15 \times @{F} = @{1.15 * F}\ \text{A}$$
          - title: Size the short-circuit protection
            text: |
              The fuses may exceed the conductors' ampacity, because the relay handles overloads.
              $$1.75 \times @{F} = @{1.75 * F}\ \text{A}$$
        takeaway: Use nameplate current for the overload relay and tabulated current for the rest of a motor circuit.
      - id: overload-inside-delta
        title: Overload setting in a wye-delta starter
        skill: 2
        kind: chain
        variants:
          - {N: 172, F: 180, sf: 1.15}
          - {N: 226, F: 240, sf: 1.0}
          - {N: 285, F: 302, sf: 1.15}
        let:
          k: 'sf >= 1.15 ? 1.25 : 1.15'
        prompt: |
          A wye-start, delta-run motor has a nameplate current of @{N} A, a tabulated full-load current of @{F} A and a service factor of @{sf}. Its overload elements are in series with the individual windings, **inside** the delta. The overload must trip at a line current of no more than 125% of nameplate if the service factor is at least 1.15, and 115% otherwise. The highest trip current for the elements is most nearly:
        choice:
          show: '@{fix(it, 0)} A'
          right: {value: k * N / sqrt(3)}
          wrong:
            - value: k * N
              why: That suits elements in the supply lines. Inside the delta it would let the motor run far above its rating.
            - value: k * N / 3
              why: One third is the ratio of wye to delta starting current. A running winding carries $1/\sqrt3$ of the line current.
            - value: (2.4 - k) * N / sqrt(3)
              why: That uses @{(2.4 - k) * 100}%, which does not go with a service factor of @{sf}.
        verify: 'near(abs(polar(answer, 0) - polar(answer, 120)) / N, sf < 1.15 ? 1.15 : 1.25)'
        steps:
          - title: Find the limit as a line current
            text: |
              A service factor of @{sf} allows @{k * 100}% of the nameplate current. The tabulated value plays no part.
              $$@{k} \times @{N} = @{k * N}\ \text{A}$$
          - title: Ask what the elements carry
            text: |
              Running in delta, each line feeds two windings whose currents are 120° apart. One winding carries $1/\sqrt3$ of the line current.
          - title: Refer the limit to a winding
            text: |
              The element must trip when the line reaches its limit.
              $$\frac{@{k * N}}{\sqrt3} \approx @{fix(k * N / sqrt(3), 0)}\ \text{A}$$
        takeaway: Overload elements inside a delta see 58% of the line current and must be set to match.
      - id: interlocked-motor-feeder
        title: Feeder ampacity with interlocked motors
        skill: 2
        kind: chain
        variants:
          - {A: 96, B: 77, C: 124, H: 30}
          - {A: 156, B: 124, C: 65, H: 45}
          - {A: 52, B: 40, C: 77, H: 24}
        let:
          Ih: H * 1000 / (sqrt(3) * 480)
          M: A + C + 0.25 * max(A, C)
        prompt: |
          A 480 V three-phase feeder supplies a continuous @{H} kW three-phase heater and three motors. Their tabulated full-load currents are @{A} A for the main pump, @{B} A for the standby pump and @{C} A for a fan. An interlock keeps the two pumps from running together.

          For the worst combination that can run, the feeder needs 125% of the largest motor, 100% of the other motors and 125% of any continuous nonmotor load. Its minimum ampacity is most nearly:
        choice:
          show: '@{fix(it, 0)} A'
          right: {value: M + 1.25 * Ih}
          wrong:
            - value: M + B + 1.25 * Ih
              why: That includes both pumps, which the interlock never lets run together.
            - value: 1.25 * (A + C + Ih)
              why: That adds 25% to both running motors. Only the largest takes it.
            - value: M + Ih
              why: That takes the heater at 100%, although it is a continuous load.
        verify: need(m) = sum(m) + max(m) / 4 + 1.25 * H * 1000 / 3 / (480 / sqrt(3)); near(answer, max(need([A, C]), need([B, C])))
        steps:
          - title: Choose the worst set that can run
            text: |
              Only one pump runs at a time, so keep the larger, at @{A} A, with the fan and the heater.
          - title: Total the motors
            text: |
              The largest in that set is the @{A > C ? "main pump" : "fan"}.
              $$1.25 \times @{max(A, C)} + @{min(A, C)} = @{M}\ \text{A}$$
          - title: Add the heater as a continuous load
            text: |
              It runs at unity power factor.
              $$I = \frac{@{H * 1000}}{\sqrt3 \times 480} \approx @{fix(Ih, 1)}\ \text{A}$$
              $$@{M} + 1.25 \times @{fix(Ih, 1)} \approx @{fix(M + 1.25 * Ih, 0)}\ \text{A}$$
        takeaway: Size a motor feeder for the worst set that can run together, adding 25% of only its largest motor.
      - id: overload-with-capacitor
        title: Overload setting with a capacitor at the motor
        skill: 2
        kind: chain
        variants:
          - {N: 118, pf: 0.82, Q: 30}
          - {N: 61, pf: 0.80, Q: 15}
          - {N: 175, pf: 0.84, Q: 40}
        let:
          Ic: Q * 1000 / (sqrt(3) * 460)
          Ip: N * pf
          Iq: N * sqrt(1 - pf^2)
          I: hypot(Ip, Iq - Ic)
        prompt: |
          A 460 V three-phase motor has a nameplate current of @{N} A at @{pf} power factor. A capacitor that supplies @{Q} kvar at 460 V is connected between the overload relay and the motor. The relay may be set to no more than 125% of the current that it carries with the motor at nameplate load. Its highest setting is most nearly:
        choice:
          show: '@{fix(it, 0)} A'
          right: {value: 1.25 * I}
          wrong:
            - value: 1.25 * N
              why: That ignores the capacitor. Part of the motor's reactive current no longer passes through the relay.
            - value: 1.25 * (N - Ic)
              why: That subtracts the capacitor's current arithmetically. It cancels only the reactive component.
            - value: 1.25 * Ip
              why: That assumes unity power factor, but the capacitor supplies only part of the reactive current.
        verify: near(sqrt(3) * 460 * answer / 1.25, abs(polar(sqrt(3) * 460 * N, acosd(pf)) - 1000i * Q))
        steps:
          - title: Split the motor's current into components
            text: |
              A power factor of @{pf} has a sine of @{fix(sqrt(1 - pf^2), 4)}.
              $$I_p = @{N} \times @{pf} = @{Ip}\ \text{A}$$
              $$I_q = @{N} \times @{fix(sqrt(1 - pf^2), 4)} \approx @{fix(Iq, 2)}\ \text{A}$$
          - title: Find what the capacitor supplies locally
            text: |
              $$I_C = \frac{@{Q * 1000}}{\sqrt3 \times 460} \approx @{fix(Ic, 2)}\ \text{A}$$
              Only the remaining @{fix(Iq - Ic, 2)} A of reactive current comes through the relay.
          - title: Set the relay from its own current
            text: |
              The in-phase component is unchanged.
              $$\sqrt{@{Ip}^2 + @{fix(Iq - Ic, 2)}^2} \approx @{fix(I, 1)}\ \text{A}$$
              $$1.25 \times @{fix(I, 1)} \approx @{fix(1.25 * I, 0)}\ \text{A}$$
        takeaway: A capacitor on the motor side of an overload relay lowers the relay's current, so its setting must come down.
      - id: motor-feeder-breaker
        title: Largest breaker for a motor feeder
        skill: 2
        kind: chain
        variants:
          - {A: 124, B: 40, C: 27, std: [250, 300, 350, 400, 450, 500, 600]}
          - {A: 65, B: 21, C: 14, std: [125, 150, 175, 200, 225, 250, 300]}
          - {A: 52, B: 21, C: 11, std: [100, 110, 125, 150, 175, 200, 225]}
        let:
          br: min(filter(std, f(q) = q >= 2.5 * A))
          lim: br + B + C
          ans: max(filter(std, f(q) = q <= lim))
        prompt: |
          A feeder serves three motors with tabulated full-load currents of @{A} A, @{B} A and @{C} A. Each motor has the largest permitted branch breaker: 250% of its current, raised to the next standard rating if that is not one. The feeder's breaker may not exceed the largest branch breaker plus the full-load currents of the other motors.

          Standard ratings in this range are @{std} A. What is the largest permitted feeder breaker?
        choice:
          show: '@{it} A'
          right: {value: ans}
          wrong:
            - value: min(filter(std, f(q) = q > lim))
              why: That rounds the feeder's limit of @{lim} A upward. Only the branch rule allows rounding up.
            - value: max(filter(std, f(q) = q <= 2.5 * A + B + C))
              why: That starts from the calculated @{2.5 * A} A, in place of the @{br} A breaker that the branch really has.
            - value: min(filter(std, f(q) = q >= 1.25 * A + B + C))
              why: That follows the 125% rule for the feeder's conductors, which is not the limit on its breaker.
        verify: big = std[1 + countOf(f(j) = std[j] / A < 2.5, 1, 7)]; answer == std[countOf(g(j) = std[j] - B - C <= big, 1, 7)]
        steps:
          - title: Size the largest branch breaker
            text: |
              $$2.5 \times @{A} = @{2.5 * A}\ \text{A}$$
              That is not a standard rating, so the branch goes up to @{br} A.
          - title: Add the other motors at running current
            text: |
              The feeder must let the largest motor start while the others run.
              $$@{br} + @{B} + @{C} = @{lim}\ \text{A}$$
          - title: Choose a standard rating
            text: |
              This total may not be exceeded, so go down to @{ans} A.
        takeaway: A motor's branch device may round up to a standard size, but the feeder's device must round down.
      - id: upsized-ground
        title: Grounding conductor for a distant pump
        skill: 2
        kind: chain
        variants:
          - {I: 65, L: 800, A0: 41740, G0: 26240, sz: [52620, 66360, 83690, 105600]}
          - {I: 96, L: 820, A0: 83690, G0: 41740, sz: [105600, 133100, 167800, 211600]}
          - {I: 40, L: 750, A0: 16510, G0: 10380, sz: [26240, 41740, 52620, 66360]}
        let:
          need: sqrt(3) * 12.9 * I * L / 14.4
          A: min(filter(sz, f(q) = q >= need))
        prompt: |
          A 480 V three-phase pump draws @{I} A at the end of a run of @{L} ft. Ampacity alone calls for @{commas(A0)} cmil phase conductors, and the branch device for a @{commas(G0)} cmil equipment grounding conductor.

          The phases are enlarged to the smallest stock size that holds the drop to 3%. Use 12.9 Ω·cmil/ft, and neglect reactance and phase angle. Stock sizes are @{commas(sz[1])}; @{commas(sz[2])}; @{commas(sz[3])} and @{commas(sz[4])} cmil. The grounding conductor must grow in proportion to the phase area installed. Its minimum area is most nearly:
        choice:
          show: '@{commas(sig(it, 3))} cmil'
          right: {value: G0 * A / A0}
          wrong:
            - value: G0 * need / A0
              why: That scales by the calculated area. The proportion follows the stock size that is installed.
            - value: G0 * min(filter(sz, f(q) = q >= need * 2 / sqrt(3))) / A0
              why: That finds the drop with the single-phase factor of 2 in place of $\sqrt3$, and picks too large a phase conductor.
            - value: G0 * sqrt(A / A0)
              why: That scales the area by the ratio of the diameters. Circular mils are already an area.
        verify: j = 1 + countOf(f(k) = I * 12.9 * L / sz[k] / (480 / sqrt(3)) > 0.03, 1, 4); near(answer / sz[j], G0 / A0)
        steps:
          - title: Find the phase area that the drop requires
            text: |
              Three percent of 480 V is 14.4 V. Solve $\Delta V = \sqrt3\,KIL/A$ for the area.
              $$\begin{aligned} A &= \frac{\sqrt3(12.9)(@{I})(@{L})}{14.4} \\ &\approx @{commas(sig(need, 3))}\ \text{cmil} \end{aligned}$$
          - title: Find how much the phases grow
            text: |
              The next stock size up is @{commas(A)} cmil.
              $$\frac{@{commas(A)}}{@{commas(A0)}} \approx @{fix(A / A0, 3)}$$
          - title: Enlarge the grounding conductor to match
            text: |
              The length that causes the voltage drop also weakens the fault return path.
              $$@{commas(G0)} \times @{fix(A / A0, 3)} \approx @{commas(sig(G0 * A / A0, 3))}\ \text{cmil}$$
        takeaway: When phase conductors grow for voltage drop, the grounding conductor grows by the same ratio of areas.
  - id: hazardous-and-special
    title: Hazardous Locations and Special Systems
    cards:
      - title: What the hazard is and how often
        text: |
          The **class** names the material: Class I for flammable gas or vapor, Class II for combustible dust, and Class III for ignitible fibers. The **division** gives the likelihood: Division 1 if routine work, frequent maintenance included, can make the air ignitible, and Division 2 if it takes a leak or breakdown. A single failure that supplies both fuel and spark also means Division 1.

          Equipment must match the class, division and material **group**. Its marked surface temperature must also stay under the lowest ignition temperature present, at the actual ambient. Division 1 equipment may serve in Division 2 of the same class and group.
      - title: Intrinsic safety limits energy
        text: |
          An explosionproof enclosure contains an ignition. An intrinsically safe circuit cannot cause one, because a barrier limits its voltage and current, and the circuit stores little energy.

          The barrier's data give the most capacitance and inductance that may be connected. The field device uses part of each allowance, and the cable may use the rest. If a barrier allows 100 nF and the device has 40 nF, cable of 50 pF/ft may run
          $$\frac{100 - 40}{0.050} = 1200\ \text{ft}$$
          provided that the inductance also passes.
      - title: Systems that must keep running
        text: |
          Where losing power is the greater danger, the usual priorities reverse.

          - A generator that is short of capacity serves **emergency** loads first, then legally required standby, then optional loads.
          - A **fire pump's** supply device carries locked-rotor current indefinitely. A motor's code letter gives its locked-rotor kVA per horsepower: 20 hp at 6 kVA/hp is 120 kVA.
          - An operating room's **isolated power** system is ungrounded, so a first fault only raises an alarm. Its hazard current is what would flow if one line were grounded, returning through the other line's leakage capacitance.
    problems:
      - id: classify-the-area
        title: Classifying a process area
        skill: 4
        variants:
          - {place: 'Toluene, a volatile solvent, flows all day through closed piping in a ventilated room. The pumps are drained and purged before their weekly service. A failed seal would spill solvent, but would harm no electrical equipment.', what: a flammable vapor, when: only after a failure that leaves the wiring sound, key: c12}
          - {place: 'Flour crosses a room in sealed ducts that do not leak in production. On every shift a filter is opened and shaken out, which briefly raises a cloud dense enough to ignite.', what: a combustible dust, when: during frequent maintenance, key: c21}
          - {place: 'Acetone, a volatile solvent, stays inside a sealed pump that is rarely opened. A thin liner keeps it from the live motor windings. If the liner split, acetone would short the windings as it escaped into the room.', what: a flammable vapor, when: after one failure that also makes an arc, key: c11}
          - {place: 'Powdered sugar passes through a room in sealed conveyors. They are emptied and washed before any service. A ruptured casing would fill the room with a dense cloud, but would harm no electrical equipment.', what: a combustible dust, when: only after a failure that leaves the wiring sound, key: c22}
        prompt: |
          @{place}

          Use Class I for gas or vapor and Class II for dust. Use Division 1 if routine work can make the air ignitible, or if one failure could supply both the fuel and an electrical spark. Otherwise use Division 2. How is this space classified?
        choice:
          pick: key
          shuffle: false
          options:
            - id: c11
              text: Class I, Division 1
              why: That is for gas or vapor released routinely, or together with a spark. Here the hazard is @{what}, present @{when}.
            - id: c12
              text: Class I, Division 2
              why: That is for gas or vapor released only by a failure that makes no spark. Here the hazard is @{what}, present @{when}.
            - id: c21
              text: Class II, Division 1
              why: That is for dust clouds raised routinely, or together with a spark. Here the hazard is @{what}, present @{when}.
            - id: c22
              text: Class II, Division 2
              why: That is for dust released only by a failure that makes no spark. Here the hazard is @{what}, present @{when}.
        steps:
          - title: Identify the form of the fuel
            text: |
              The class depends on what mixes with the air. Here it is @{what}, which means Class @{key == "c11" or key == "c12" ? "I" : "II"}.
          - title: Ask when the mixture can ignite
            text: |
              The division depends on likelihood, and not on how violent an explosion would be. An ignitible concentration exists @{when}, which means Division @{key == "c11" or key == "c21" ? 1 : 2}.
          - title: Say what the equipment must then do
            text: |
              @{key == "c11" or key == "c21" ? "The fuel must be assumed present when an electrical fault occurs, so equipment has to be safe even as it fails." : "A release and an electrical fault are unlikely to coincide, so equipment chiefly has to avoid exposed arcs and hot surfaces in normal use."}
        takeaway: The material sets the class, and whether it is present in normal operation sets the division.
      - id: backfed-panelboard
        title: Solar inverters on an existing panelboard
        skill: 5
        kind: chain
        variants:
          - {B: 800, M: 700, V: 480, S: 15}
          - {B: 600, M: 500, V: 208, S: 7.5}
          - {B: 1200, M: 1000, V: 480, S: 20}
        let:
          I: S * 1000 / (sqrt(3) * V)
          A: 1.2 * B - M
          N: A / 1.25 / I
        prompt: |
          A @{V} V three-phase panelboard has a busbar rated @{commas(B)} A and a main breaker rated @{commas(M)} A. Three-phase solar inverters of @{S} kVA each will feed the end of the busbar opposite the main. In that position, the main's rating plus 125% of the inverters' rated current may not exceed 120% of the busbar's rating. How many inverters may be connected?
        choice:
          show: '@{it}'
          right: {value: floor(N)}
          wrong:
            - value: floor(A / I)
              why: That counts the inverters at 100% of their current. Their output is continuous, and the rule takes 125%.
            - value: floor((B - M) / 1.25 / I)
              why: That holds the two sources to 100% of the busbar, giving up the allowance for feeding opposite ends.
            - value: floor(0.2 * B / 1.25 / I)
              why: That allows only the extra 20%, as if the main were as large as the busbar.
        verify: tot(n) = M + 1.25 * n * S * 1000 / 3 / (V / sqrt(3)); tot(answer) <= 1.2 * B and tot(answer + 1) > 1.2 * B
        steps:
          - title: Find what the main leaves for the inverters
            text: |
              Sources at opposite ends never add in any one section of the busbar, which is why their sum may exceed its rating.
              $$1.2 \times @{B} - @{M} = @{A}\ \text{A}$$
          - title: Find what one inverter counts for
            text: |
              Take 125% of its three-phase rated current.
              $$1.25 \times \frac{@{S * 1000}}{\sqrt3 \times @{V}} \approx @{fix(1.25 * I, 2)}\ \text{A}$$
          - title: Fit whole inverters into the allowance
            text: |
              $$\frac{@{A}}{@{fix(1.25 * I, 2)}} \approx @{fix(N, 1)}$$
              The allowance is a ceiling, so @{floor(N)} inverters may be connected.
        takeaway: A backfed busbar is limited by the sum of its sources, so a smaller main makes room for more generation.
      - id: generator-load-shedding
        title: Optional load left after losing a generator
        skill: 5
        kind: chain
        variants:
          - {G: 500, P1: 140, Q1: 90, P2: 160, Q2: 185, pf: 0.7}
          - {G: 800, P1: 220, Q1: 150, P2: 260, Q2: 300, pf: 0.7}
          - {G: 400, P1: 90, Q1: 70, P2: 130, Q2: 150, pf: 0.75}
        let:
          S: G / 0.8
          P: P1 + P2
          Q: Q1 + Q2
          sn: sqrt(1 - pf^2)
          b: P * pf + Q * sn
          c: S^2 - P^2 - Q^2
          X: sqrt(b^2 + c) - b
        prompt: |
          One standby generator remains in service, limited to @{G} kW and @{commas(S)} kVA. Emergency and legally required loads must be carried in full before any optional load.

          | Load | kW | Lagging kvar |
          |---|---|---|
          | Emergency | @{P1} | @{Q1} |
          | Legally required | @{P2} | @{Q2} |

          The optional load has a power factor of @{pf} lagging. The most that may stay connected is most nearly:
        choice:
          show: '@{fix(it, 0)} kW'
          right: {value: X * pf}
          wrong:
            - value: G - P
              why: That fills the engine's kilowatt limit, but takes the alternator past its kVA limit.
            - value: (G - P) * pf
              why: That treats the engine's spare kilowatts as spare kVA. The alternator has its own, higher rating.
            - value: (S - P) * pf
              why: That subtracts the priority loads' kilowatts from the kVA rating, ignoring their reactive power.
        verify: P1 + P2 + answer <= G and near(abs(P1 + P2 + 1i * (Q1 + Q2) + polar(answer / pf, acosd(pf))), G / 0.8)
        steps:
          - title: Reserve the loads that cannot be shed
            text: |
              Together they take @{P} kW and @{Q} kvar. Their power factor is poor, so the kVA limit may bind before the kW limit.
          - title: Write the kVA limit with the optional load added
            text: |
              An optional load of $s$ kVA adds $@{pf}s$ kW and $@{fix(sn, 4)}s$ kvar.
              $$\begin{aligned} &(@{P} + @{pf}s)^2 \\ &+ (@{Q} + @{fix(sn, 4)}s)^2 = @{S}^2 \end{aligned}$$
              Expanding gives
              $$s^2 + @{fix(2 * b, 1)}s - @{commas(c)} = 0$$
              whose positive root is @{fix(X, 1)} kVA.
          - title: Convert to kilowatts and check the engine
            text: |
              $$@{pf} \times @{fix(X, 1)} \approx @{fix(X * pf, 0)}\ \text{kW}$$
              The total of @{fix(P + X * pf, 0)} kW is within @{G} kW, so the kVA limit governs.
        takeaway: Serve the priority loads first, then check what remains against both the kW and the kVA rating.
      - id: luminaire-marking
        title: A luminaire for two gases
        skill: 4
        kind: chain
        prompt: |
          A Class I, Division 1 room can reach 50 °C. It may contain a Group C gas that ignites at 450 °C and a Group D vapor that ignites at 225 °C. Temperature code T2 means a surface of up to 300 °C, and T3 up to 200 °C. A marking is valid only up to its stated ambient. Which Class I luminaire is suitable?
        choice:
          right: Div. 1, Groups C and D, T3, 55 °C
          wrong:
            - text: Div. 1, Groups C and D, T2, 55 °C
              why: A 300 °C surface is safe for the gas, but it can ignite the vapor at 225 °C.
            - text: Div. 2, Groups C and D, T3, 55 °C
              why: Division 2 equipment is not built for an atmosphere that is ignitible in normal operation.
            - text: Div. 1, Groups B, C and D, T3, 40 °C
              why: Its T3 code holds only to 40 °C. Covering an extra group does not make up for the hotter room.
        steps:
          - title: Match the division and the groups
            text: |
              The luminaire needs a Division 1 marking that lists both Group C and Group D.
          - title: Find which material limits the surface temperature
            text: |
              Group and ignition temperature are separate properties. The vapor ignites at the lower 225 °C, so T3 at 200 °C passes and T2 at 300 °C fails.
          - title: Check the ambient behind the marking
            text: |
              A surface runs hotter in a hotter room. The marking must hold to at least 50 °C, which leaves the Division 1, T3 unit rated for 55 °C.
        takeaway: Division, group, temperature code and ambient rating must each suit the worst case present.
      - id: intrinsic-safety-cable
        title: Cable length in an intrinsically safe loop
        skill: 4
        kind: chain
        variants:
          - {Co: 83, Lo: 4.2, Ci: 26, Li: 3.6, c: 60, l: 0.2}
          - {Co: 140, Lo: 1.5, Ci: 20, Li: 1.2, c: 50, l: 0.2}
          - {Co: 106, Lo: 2.4, Ci: 40, Li: 1.9, c: 55, l: 0.25}
        let:
          a: (Co - Ci) * 1000 / c
          b: (Lo - Li) * 1000 / l
        prompt: |
          A transmitter in a Class I, Division 1 area is fed from an intrinsic safety barrier whose voltage, current and power suit it.

          | Item | Capacitance | Inductance |
          |---|---|---|
          | Barrier allows | @{Co} nF | @{Lo} mH |
          | Transmitter | @{Ci} nF | @{Li} mH |
          | Cable, per ft | @{c} pF | @{l} μH |

          The barrier's two limits are certified to apply together, with no further reduction. What is the longest permitted cable?
        number:
          answer: round(min(a, b), 6)
          decimals: 0
          unit: ft
          slips:
            - value: max(a, b)
              why: That satisfies only the looser of the two limits. Either kind of stored energy can make a spark.
            - value: min(Co * 1000 / c, Lo * 1000 / l)
              why: That gives the cable the barrier's whole allowance, although the transmitter uses part of it.
        verify: near(max((Ci * 1e-9 + answer * c * 1e-12) / (Co * 1e-9), (Li * 1e-3 + answer * l * 1e-6) / (Lo * 1e-3)), 1)
        steps:
          - title: Find the length that capacitance allows
            text: |
              The transmitter leaves $@{Co} - @{Ci} = @{Co - Ci}$ nF for the cable.
              $$\frac{@{commas((Co - Ci) * 1000)}\ \text{pF}}{@{c}\ \text{pF/ft}} = @{commas(a)}\ \text{ft}$$
          - title: Find the length that inductance allows
            text: |
              It leaves $@{Lo} - @{Li} = @{Lo - Li}$ mH.
              $$\frac{@{commas((Lo - Li) * 1000)}\ \mu\text{H}}{@{l}\ \mu\text{H/ft}} = @{commas(b)}\ \text{ft}$$
          - title: Keep within both
            text: |
              A short circuit releases the capacitive energy, and a broken wire the inductive. Here @{a < b ? "capacitance" : "inductance"} governs, at @{commas(min(a, b))} ft.
        takeaway: In an intrinsically safe loop, the device and the cable share each of the barrier's allowances.
      - id: isolated-power-hazard
        title: Equipment limit on an isolated power panel
        skill: 5
        kind: chain
        variants:
          - {L: 900, c: 22, C0: 8, d: 6.5}
          - {L: 1400, c: 25, C0: 10, d: 7.5}
          - {L: 700, c: 24, C0: 6, d: 5.2}
        let:
          Cm: 0.005 / (120 * pi * 120) * 1e9
          F: C0 + L * c / 1000
          N: (Cm - F) / d
        prompt: |
          An operating room has an ungrounded 120 V, 60 Hz two-wire system. The current in a solid fault from either line to ground must stay below 5.0 mA. **Each line** has these capacitances to ground, and no other leakage:

          - Transformer, panel and monitor: @{C0} nF
          - Wiring: @{c} pF/ft over @{commas(L)} ft
          - Each appliance: @{d} nF

          How many appliances may be plugged in at once?
        choice:
          show: '@{it}'
          right: {value: floor(N)}
          wrong:
            - value: floor((2 * Cm - F) / d)
              why: That leaves the healthy line at its normal 60 V to ground. Grounding one line lifts the other to 120 V.
            - value: floor((Cm / 2 - F) / d)
              why: That counts both lines' capacitance. The fault shorts out the capacitance of the grounded line.
            - value: floor(Cm / d)
              why: That gives the appliances the whole allowance, ignoring the panel and the wiring.
        verify: z(n) = 1e9 / (1i * 120 * pi * (C0 + L * c / 1000 + n * d)); amps(n) = abs(circuit([["V",1,2,120], ["Z",1,0,z(n)], ["Z",2,0,z(n)], ["R",1,0,0]]).i[4]); amps(answer) < 0.005 and amps(answer + 1) >= 0.005
        steps:
          - title: Trace the current of a first fault
            text: |
              The faulted line is at ground potential, so its own capacitance carries nothing. The full 120 V appears across the other line's capacitance, which is the only return path.
          - title: Turn the current limit into a capacitance
            text: |
              Rearrange $I = \omega CV$.
              $$C = \frac{0.005}{377 \times 120} \approx @{sci(Cm * 1e-9, 4)}\ \text{F}$$
              That is @{fix(Cm, 1)} nF per line.
          - title: Share out what the fixed parts leave
            text: |
              The wiring has @{L * c / 1000} nF, so the fixed total is @{F} nF.
              $$\frac{@{fix(Cm, 1)} - @{F}}{@{d}} \approx @{fix(N, 1)}$$
              Rounding down gives @{floor(N)} appliances.
        takeaway: On an ungrounded system, a first fault's current returns through the capacitance of the unfaulted line.
      - id: fire-pump-device
        title: Overcurrent device ahead of a fire pump transformer
        skill: 5
        kind: chain
        variants:
          - {hp: 150, F: 180, a: 5.6, b: 6.3, J: 64, X: 12, Vp: 4160}
          - {hp: 250, F: 302, a: 5.0, b: 5.6, J: 81, X: 15, Vp: 12470}
          - {hp: 100, F: 124, a: 5.6, b: 6.3, J: 46, X: 10, Vp: 2400}
        let:
          LR: hp * b * 1000 / (sqrt(3) * 460)
          k: 480 / Vp
        prompt: |
          A dedicated @{commas(Vp)}–480 V three-phase transformer supplies:

          - A @{hp} hp, 460 V fire pump with a full-load current of @{F} A, whose code letter means @{a} to @{b} locked-rotor kVA/hp
          - A jockey pump with a locked-rotor current of @{J} A
          - Accessories that draw @{X} A

          The primary device must carry indefinitely the sum of both locked-rotor currents and the accessory load. Take the worst case of the code letter, at the motor's rated voltage. That primary current is most nearly:
        choice:
          show: '@{fix(it, 0)} A'
          right: {value: (LR + J + X) * k}
          wrong:
            - value: (LR * a / b + J + X) * k
              why: That uses the bottom of the code letter's range. The motor may draw up to @{b} kVA/hp.
            - value: (2.5 * F + J + X) * k
              why: That allows 250% of full-load current, as for an ordinary motor. Such a device would open on a stalled fire pump.
            - value: (LR * sqrt(3) + J + X) * k
              why: That divides the locked-rotor kVA by 460 V alone, without the $\sqrt3$ of a three-phase motor.
        verify: near(3 * (460 / sqrt(3)) * (answer * Vp / 480 - J - X) / 1000 / hp, b)
        steps:
          - title: Find the fire pump's locked-rotor current
            text: |
              At worst it takes $@{hp} \times @{b} = @{hp * b}$ kVA.
              $$\frac{@{commas(hp * b * 1000)}}{\sqrt3 \times 460} \approx @{fix(LR, 0)}\ \text{A}$$
          - title: Add the rest of the pump room
            text: |
              In a fire, keeping the supply matters more than saving a motor, so everything is counted at once.
              $$@{fix(LR, 0)} + @{J} + @{X} = @{fix(LR + J + X, 0)}\ \text{A}$$
          - title: Refer the total to the primary
            text: |
              Line currents scale inversely with the transformer's rated line voltages.
              $$@{fix(LR + J + X, 0)} \times \frac{480}{@{Vp}} \approx @{fix((LR + J + X) * k, 0)}\ \text{A}$$
        takeaway: A fire pump's supply device is sized to hold locked-rotor current, not to protect the motor.
  - id: clearance-shock-arc-flash
    title: Clearances, Shock and Arc Flash
    cards:
      - title: Working space and line clearance
        text: |
          The depth of **working space** depends on the voltage to ground and on what is behind the worker: an insulated surface, a grounded one, or more live parts. Concrete, brick and tile count as grounded. One aisle can serve the equipment on both of its sides.

          **Overhead clearance** is checked at the conductor's greatest sag. For a level span $L$ with weight $w$ per foot and horizontal tension $T$, the sag at distance $x$ from a support is
          $$y = \frac{w\,x(L - x)}{2T}$$
          It peaks at midspan, at $wL^2/(8T)$.
      - title: Shock depends on current and time
        text: |
          Body current is the voltage divided by the whole path's resistance. For a **touch** voltage, the two feet are in parallel beneath the body. For a **step** voltage they are in series. Crushed rock raises each foot's resistance, and faster clearing raises the current that can be tolerated.

          With a 1,000 Ω body and 6,000 Ω under each foot, a 400 V touch drives
          $$\frac{400}{1000 + 3000} = 0.1\ \text{A}$$
          Shock boundaries depend on voltage. Inside the restricted approach boundary, a qualified worker must be insulated from the live parts.
      - title: Arc flash depends on energy
        text: |
          Incident energy grows in proportion to arcing time and falls with a power of distance:
          $$E_2 = E_1\,\frac{t_2}{t_1}\left(\frac{D_1}{D_2}\right)^x$$
          The **arc flash boundary** is where it falls to 1.2 cal/cm². Anyone inside needs clothing rated for the energy at their own distance, whatever the shock boundaries say.

          With $x = 2$, an exposure of 4.8 cal/cm² at 18 in has its boundary at
          $$18\sqrt{\frac{4.8}{1.2}} = 36\ \text{in}$$
          A lower arcing current can be the worse case, if it makes the protection slower.
    problems:
      - id: switchgear-room-width
        title: Width of an electrical room
        skill: 3
        variants:
          - {a: 54, b: 20}
          - {a: 72, b: 21}
          - {a: 60, b: 15}
        prompt: |
          A 480Y/277 V switchboard @{a} in deep faces a 480Y/277 V motor control center @{b} in deep across one aisle, between two concrete walls. The switchboard needs energized access at both front and rear. The control center needs it only at the front, and stands against its wall. Both fronts may be open at once.

          Use a working depth of 36 in facing an insulated surface, 42 in facing a grounded surface, and 48 in between live parts. What is the least distance between the walls?
        choice:
          show: '@{it} in'
          right: {value: a + b + 90}
          wrong:
            - value: a + b + 84
              why: That treats the concrete behind the switchboard as insulating. Concrete counts as grounded.
            - value: a + b + 138
              why: That gives each front its own 48 in. One aisle serves both.
            - value: a + b + 48
              why: That sets the switchboard against its wall, leaving no working space at its rear.
        verify: answer - b - 48 - a == 42
        steps:
          - title: Classify the space behind the switchboard
            text: |
              A worker there has live parts in front and concrete behind. Concrete conducts well enough to count as grounded, so the depth is 42 in.
          - title: Classify the aisle
            text: |
              Live parts can be exposed on both sides, so it needs 48 in. The two working spaces overlap and are not added.
          - title: Add across the room
            text: |
              Take the rear space, the switchboard, the aisle and the control center in turn.
              $$42 + @{a} + 48 + @{b} = @{a + b + 90}\ \text{in}$$
        takeaway: Working depth is set by what stands behind the worker, and concrete counts as grounded.
      - id: which-boundaries
        title: Protection at an open panel
        skill: 6
        kind: chain
        variants:
          - {E: 8, D: 40, hand: 26, key: arc}
          - {E: 2.4, D: 38, hand: 24, key: none}
          - {E: 1.8, D: 28, hand: 8, key: shock}
          - {E: 6, D: 30, hand: 10, key: both}
        let:
          B: 18 * sqrt(E / 1.2)
        prompt: |
          An open 480 V panel has an incident energy of @{E} cal/cm² at 18 in, falling with the square of distance. Its limited approach boundary is 42 in and its restricted approach boundary is 12 in. A qualified worker's face and chest will be @{D} in from the live parts, and her hands @{hand} in.

          Any part of the body exposed to more than 1.2 cal/cm² needs arc-rated protection. Any part inside the restricted boundary needs insulation. Which of these does she need: arc-rated protection for her **face and chest**, and voltage-rated gloves?
        choice:
          pick: key
          options:
            - id: arc
              text: The arc-rated protection only
              why: That fits a chest inside the @{fix(B, 0)} in arc flash boundary with hands beyond 12 in. Hers are at @{D} in and @{hand} in.
            - id: shock
              text: The voltage-rated gloves only
              why: That fits a chest outside the @{fix(B, 0)} in arc flash boundary with hands within 12 in. Hers are at @{D} in and @{hand} in.
            - id: both
              text: Both kinds of protection
              why: Crossing the limited boundary triggers neither rule. Both apply only with the chest within @{fix(B, 0)} in and the hands within 12 in.
            - id: none
              text: Neither kind of protection
              why: Being qualified does not excuse her. Her chest would have to be beyond @{fix(B, 0)} in, and her hands beyond 12 in too.
        verify: 'hot = E * (18 / D)^2 > 1.2; answer == (hand < 12 ? (hot ? "both" : "shock") : (hot ? "arc" : "none"))'
        steps:
          - title: Locate the arc flash boundary
            text: |
              Find where the energy has fallen to 1.2 cal/cm².
              $$18\sqrt{\frac{@{E}}{1.2}} \approx @{fix(B, 1)}\ \text{in}$$
          - title: Place her face and chest against it
            text: |
              At @{D} in they are @{D < B ? "inside the boundary, and need" : "outside the boundary, and do not need"} arc-rated protection under the stated rule.
          - title: Judge the shock hazard separately
            text: |
              A qualified worker may cross the limited boundary. Her hands, at @{hand} in, are @{hand < 12 ? "inside the restricted boundary, so they need" : "outside the restricted boundary, so they do not need"} voltage-rated gloves.@{hand < B ? " They are within the arc flash boundary, so they need protection from the arc in any case." : ""}
        takeaway: Arc flash and shock boundaries are independent, so check each for the part of the body concerned.
      - id: tolerable-touch
        title: Clearing time for a touch voltage
        skill: 6
        kind: chain
        variants:
          - {rho: 3000, Cs: 0.7, V: 750}
          - {rho: 2500, Cs: 0.74, V: 900}
          - {rho: 4000, Cs: 0.65, V: 700}
        let:
          Rf: 3 * Cs * rho
          R: 1000 + Rf / 2
        prompt: |
          A ground fault puts a touch voltage of @{V} V on a substation structure. The yard has @{commas(rho)} Ω·m crushed rock with a derating factor of $C_s = @{Cs}$. Model the body as 1,000 Ω and each foot's contact as $3C_s\rho_s$ ohms. The tolerable body current is $0.116/\sqrt{t}$ amperes, with $t$ in seconds. The longest tolerable fault duration is most nearly:
        choice:
          show: '@{fix(it, 2)} s'
          right: {value: (0.116 * R / V)^2}
          wrong:
            - value: (0.116 * (1000 + 2 * Rf) / V)^2
              why: That puts the feet in series, which is the path for a step voltage.
            - value: 0.116 * R / V
              why: That is $\sqrt{t}$. It must still be squared.
            - value: (0.116 * (1000 + Rf) / V)^2
              why: That counts one foot. Standing on both halves the contact resistance.
        verify: near(circuit([["V",1,0,V], ["R",1,2,1000], ["R",2,0,3*Cs*rho], ["R",2,0,3*Cs*rho]]).i[2], 0.116 / sqrt(answer))
        steps:
          - title: Build the path from hand to earth
            text: |
              Each foot has $3 \times @{Cs} \times @{rho} = @{Rf}$ Ω, and the current leaves through both in parallel.
              $$R = 1000 + \frac{@{Rf}}{2} = @{R}\ \Omega$$
          - title: Find the body current
            text: |
              The touch voltage lies across that whole path.
              $$I_B = \frac{@{V}}{@{R}} \approx @{fix(V / R, 4)}\ \text{A}$$
          - title: Find how long that current is tolerable
            text: |
              Set it equal to $0.116/\sqrt{t}$ and solve for $t$.
              $$t = \left(\frac{0.116}{@{fix(V / R, 4)}}\right)^2 \approx @{fix((0.116 * R / V)^2, 2)}\ \text{s}$$
        takeaway: A touch voltage sees the feet in parallel, so it is more dangerous than an equal step voltage.
      - id: maintenance-switch-boundary
        title: Arc flash boundary with a maintenance switch
        skill: 6
        kind: chain
        variants:
          - {E: 24, D: 24, t1: 0.40, t2: 0.02, cy: 3, n: 1.5}
          - {E: 18, D: 36, t1: 0.55, t2: 0.025, cy: 3, n: 1.6}
          - {E: 32, D: 18, t1: 0.50, t2: 0.02, cy: 6, n: 1.6}
        let:
          tb: cy / 60
          E2: E * (t2 + tb) / (t1 + tb)
        prompt: |
          A study gives @{E} cal/cm² at @{D} in, with a relay time of @{t1} s followed by a @{cy}-cycle breaker (60 Hz). A maintenance switch cuts the relay time to @{t2} s. Incident energy is proportional to arc duration and to $1/D^{@{n}}$. With the switch on, the distance at which it falls to 1.2 cal/cm² is most nearly:
        choice:
          show: '@{fix(it, 0)} in'
          right: {value: D * (E2 / 1.2)^(1 / n)}
          wrong:
            - value: D * (E * t2 / t1 / 1.2)^(1 / n)
              why: That scales by the relay times alone. The arc burns on until the breaker interrupts it.
            - value: D * E2 / 1.2
              why: That lets the energy fall in simple proportion to distance, without the exponent of @{n}.
            - value: D * (E / 1.2)^(1 / n)
              why: That is the boundary with the maintenance switch off.
        verify: rate = E * D^n / (t1 + cy / 60); near(rate * (t2 + cy / 60) / answer^n, 1.2)
        steps:
          - title: Find how long the arc lasts in each case
            text: |
              The breaker adds $@{cy}/60 = @{tb}$ s to either relay time, giving @{t1 + tb} s and @{t2 + tb} s.
          - title: Scale the energy at the working distance
            text: |
              The arcing current is unchanged, so only the duration matters.
              $$@{E} \times \frac{@{t2 + tb}}{@{t1 + tb}} \approx @{fix(E2, 2)}\ \text{cal/cm}^2$$
          - title: Move out to the threshold
            text: |
              The ratio of the energies equals the inverse ratio of the distances raised to @{n}.
              $$@{D}\left(\frac{@{fix(E2, 2)}}{1.2}\right)^{1/@{n}} \approx @{fix(D * (E2 / 1.2)^(1 / n), 0)}\ \text{in}$$
        takeaway: Arc duration is relay time plus breaker time, so the breaker limits what a faster relay can gain.
      - id: road-crossing-height
        title: Attachment height for a road crossing
        skill: 3
        kind: chain
        variants:
          - {V: 145, L: 800, a: 200, w: 1.1, T: 4000}
          - {V: 121, L: 700, a: 140, w: 0.9, T: 3000}
          - {V: 169, L: 900, a: 270, w: 1.2, T: 4500}
        let:
          Vg: V / sqrt(3)
          C: 18.5 + 0.4 * (Vg - 22) / 12
          y: w * a * (L - a) / (2 * T)
        prompt: |
          An effectively grounded line, with a maximum of @{V} kV line to line, spans @{L} ft between equal supports on level ground. It crosses a narrow road @{a} ft from one support. The conductor weighs @{w} lb/ft, and its horizontal tension at maximum sag is @{commas(T)} lb.

          The clearance over the road must be 18.5 ft, plus 0.4 in for each kV by which the voltage **to ground** exceeds 22 kV. Treating the conductor as a parabola, the lowest attachment height that satisfies this rule is most nearly:
        choice:
          show: '@{fix(it, 1)} ft'
          right: {value: C + y}
          wrong:
            - value: C + w * L^2 / (8 * T)
              why: That uses the midspan sag. The road is nearer a support, where the conductor is higher.
            - value: 18.5 + 0.4 * (V - 22) / 12 + y
              why: That bases the added clearance on the line-to-line voltage.
            - value: C + w * L^2 / (8 * T) * 2 * a / L
              why: That lets the sag grow in a straight line to midspan. A parabola drops fastest near its support.
        verify: height = answer + integrate(f(s) = w * (s - L / 2) / T, 0, a); near((height - 18.5) * 12 / 0.4 + 22, V / sqrt(3))
        steps:
          - title: Find the clearance required
            text: |
              The voltage to ground is $@{V}/\sqrt3 \approx @{fix(Vg, 1)}$ kV. Divide the added inches by 12.
              $$18.5 + \frac{0.4(@{fix(Vg, 1)} - 22)}{12} \approx @{fix(C, 2)}\ \text{ft}$$
          - title: Find the sag above the road
            text: |
              The road is @{a} ft from one support and @{L - a} ft from the other, and the parabola's sag is $wx(L - x)/(2T)$.
              $$\frac{@{w} \times @{a} \times @{L - a}}{2 \times @{T}} \approx @{fix(y, 2)}\ \text{ft}$$
          - title: Stack the sag on the clearance
            text: |
              Sag is measured down from the attachment points.
              $$@{fix(C, 2)} + @{fix(y, 2)} \approx @{fix(C + y, 1)}\ \text{ft}$$
              A real design must also check the ground at midspan.
        takeaway: Check clearance with the sag at the crossing itself and the voltage to ground.
      - id: reduced-arcing-current
        title: Arc rating for two supply conditions
        skill: 6
        kind: chain
        variants:
          - {I1: 24, I2: 13, P: 16, k: 2.4, ts: 0.5, D: 24, key: r12}
          - {I1: 30, I2: 17, P: 20, k: 3.0, ts: 0.5, D: 21, key: r25}
          - {I1: 20, I2: 11, P: 14, k: 2.6, ts: 0.35, D: 24, key: r8}
        let:
          g: (18 / D)^1.6
          E1: k * I1 * 0.05
          E2: k * I2 * ts
          E: E2 * g
        prompt: |
          At a switchboard, the arcing current is @{I1} kA on the utility and @{I2} kA on the generator. The same upstream breaker clears either: in 0.05 s above its @{P} kA instantaneous pickup, and otherwise in @{ts} s. For this equipment, the incident energy in cal/cm² is
          $$E = @{k}\,I\,t\left(\frac{18}{D}\right)^{1.6}$$
          with $I$ in kA, $t$ in seconds and $D$ in inches. What is the lowest listed arc rating that covers work at @{D} in on either source?
        choice:
          pick: key
          shuffle: false
          options:
            - id: r4
              text: 4 cal/cm²
              why: That covers the utility case only. The generator's smaller current misses the instantaneous trip and burns far longer.
            - id: r8
              text: 8 cal/cm²
              why: The generator case gives @{fix(E, 1)} cal/cm², and a rating can never be rounded down.
            - id: r12
              text: 12 cal/cm²
              why: 'The worst case at @{D} in is @{fix(E, 1)} cal/cm², @{E > 12 ? "which exceeds this rating" : "so a lower rating is enough once the distance is allowed for"}.'
            - id: r25
              text: 25 cal/cm²
              why: That is more than is needed. Moving from 18 in to @{D} in cuts the worst case to @{fix(E, 1)} cal/cm².
        verify: 'm = max(map([I1, I2], f(q) = k * q * (q > P ? 0.05 : ts) / (D / 18)^1.6)); answer == (m <= 4 ? "r4" : m <= 8 ? "r8" : m <= 12 ? "r12" : "r25")'
        steps:
          - title: Find the clearing time on each source
            text: |
              The utility's @{I1} kA exceeds the @{P} kA pickup and clears in 0.05 s. The generator's @{I2} kA does not, and lasts @{ts} s.
          - title: Compare the energies at 18 in
            text: |
              The longer time outweighs the smaller current.
              $$@{k} \times @{I1} \times 0.05 = @{E1}\ \text{cal/cm}^2$$
              $$@{k} \times @{I2} \times @{ts} = @{E2}\ \text{cal/cm}^2$$
          - title: Move the worse case to the working distance
            text: |
              $$@{E2}\left(\frac{18}{@{D}}\right)^{1.6} \approx @{fix(E, 1)}\ \text{cal/cm}^2$$
              The lowest listed rating at or above this is @{E <= 8 ? 8 : E <= 12 ? 12 : 25} cal/cm².
        takeaway: The weakest source can give the worst arc flash when its current falls below the instantaneous pickup.
