skills:
  - Find the mass of a stack at each ignition and burnout
  - Describe a stage by its structural coefficient and payload ratio
  - Add up the delta-v of several stages
  - Compare the payloads of one-stage and two-stage rockets
  - Combine boosters and a core that burn together
  - Share a delta-v between stages for the most payload
lessons:
  - id: masses-in-a-stack
    title: The Masses in a Stack
    cards:
      - title: Each stage carries all those above it
        text: |
          An empty tank is dead weight, so a **multistage** rocket drops it. Stage 1 is at the bottom and fires first.

          A stage's **ignition mass** is itself plus everything above it. Its **burnout mass** is that minus its own propellant. Its dry mass falls away only afterward, at **separation**.

          The stack shown ignites at 62 t. If stage 1 holds 45 t of propellant, it burns out at 17 t. It then drops its 5 t of structure, so stage 2 ignites at 12 t.
        figures:
          - alt: A stack has a 50 tonne first stage, a 10 tonne second stage, and a 2 tonne payload on top.
            diagram: |
              height 150
              rect 0,0 1.2,3 blue fill
              rect 0,3 1.2,4.8 green fill
              polygon 0,4.8 1.2,4.8 0.6,6.2 orange fill
              text 1.5,1.5 "Stage 1, 50 t" right
              text 1.5,3.9 "Stage 2, 10 t" right
              text 1.5,5.4 "Payload, 2 t" right
      - title: Two numbers describe a stage
        text: |
          Let a stage have a dry mass $m_s$ and propellant $m_p$. Its load $m_L$ is **everything** above it, including any full stages. Its **structural coefficient** and **payload ratio** are
          $$\epsilon = \frac{m_s}{m_s + m_p}$$
          $$\lambda = \frac{m_L}{m_s + m_p}$$
          Both compare with the fueled stage alone. Measured in that unit, the stack burns from $1 + \lambda$ down to $\epsilon + \lambda$.

          A 50 t stage that is 5 t dry and carries 12 t has $\epsilon = 0.1$ and $\lambda = 0.24$.
    problems:
      - id: four-moments
        title: The mass at four moments
        skill: 1
        variants:
          - {p: 200, s: 15, q: 40, u: 4, L: 6}
          - {p: 90, s: 8, q: 18, u: 2, L: 3}
        prompt: |
          This two-stage rocket carries a @{L} t payload. Each stage is dropped just after its burnout. Match each moment to the mass of the vehicle.

          | Stage | Propellant (t) | Dry (t) |
          |---|---|---|
          | 1 | @{p} | @{s} |
          | 2 | @{q} | @{u} |
        match:
          - left: Stage 1 ignition
            right: '@{p + s + q + u + L} t'
            why: Both full stages and the payload are on the pad.
          - left: Stage 1 burnout
            right: '@{s + q + u + L} t'
            why: Its propellant is gone, but its @{s} t of structure is still attached.
          - left: Stage 2 ignition
            right: '@{q + u + L} t'
            why: The empty first stage has now been dropped.
          - left: Stage 2 burnout
            right: '@{u + L} t'
            why: Only the empty second stage and the payload remain.
        steps:
          - title: Start with the whole stack
            text: |
              Everything leaves the pad together.
              $$@{p} + @{s} + @{q} + @{u} + @{L} = @{p + s + q + u + L}\ \text{t}$$
          - title: Remove the first stage in two parts
            text: |
              Burning @{p} t leaves @{s + q + u + L} t. Dropping the @{s} t shell then leaves @{q + u + L} t.
          - title: Burn the second stage
            text: |
              It uses @{q} t and ends at @{u + L} t, which is its own dry mass plus the payload.
        takeaway: One stage's burnout mass and the next one's ignition mass differ by the structure that is dropped.
      - id: coefficient-from-flight-data
        title: How much of a stage is structure
        skill: 2
        variants:
          - {A: 320, B: 86, C: 66}
          - {A: 140, B: 41, C: 29}
          - {A: 560, B: 150, C: 124}
        prompt: |
          A rocket lifts off at @{A} t. It has @{B} t when the first stage's tanks run dry, and @{C} t once that stage has dropped away. What is the first stage's structural coefficient, its dry mass over its own fueled mass?
        number:
          answer: (B - C) / (A - C)
          decimals: 3
          slips:
            - value: (B - C) / A
              why: That divides by the whole rocket, including the upper stages.
            - value: (B - C) / (A - B)
              why: That divides by the propellant alone. The fueled stage includes its structure.
            - value: B / A
              why: That counts everything left at burnout as the first stage's structure.
        verify: near(A - (1 - answer) * (A - C), B)
        steps:
          - title: Find what fell away
            text: |
              The drop at separation is the empty stage, so $m_s = @{B} - @{C} = @{B - C}$ t.
          - title: Find the stage's fueled mass
            text: |
              The @{C} t that flies on was never part of it, which leaves $@{A} - @{C} = @{A - C}$ t.
          - title: Take the structure's share
            text: |
              $$\epsilon = \frac{@{B - C}}{@{A - C}} \approx @{fix((B - C) / (A - C), 3)}$$
              The other @{fix(100 * (A - B) / (A - C), 1)}% of the stage was propellant.
        takeaway: A structural coefficient describes one stage alone, whatever is stacked on it.
      - id: middle-stage-ratio
        title: The middle of three stages
        skill: 1
        variants:
          - {p: 400, s: 30, q: 90, u: 8, r: 20, w: 2, L: 6}
          - {p: 2100, s: 135, q: 440, u: 40, r: 105, w: 12, L: 45}
          - {p: 88, s: 8, q: 24, u: 2.5, r: 10, w: 1.5, L: 2}
        let:
          top: r + w + L
        prompt: |
          This rocket carries a @{L} t payload, and drops each stage when it is empty. What is the mass ratio of the **second** stage's burn?

          | Stage | Propellant (t) | Dry (t) |
          |---|---|---|
          | 1 | @{p} | @{s} |
          | 2 | @{q} | @{u} |
          | 3 | @{r} | @{w} |
        number:
          answer: (q + u + top) / (u + top)
          decimals: 2
          slips:
            - value: (q + u + L) / (u + L)
              why: That leaves out the third stage, which rides along fully fueled.
            - value: (q + u + top) / top
              why: That drops the second stage's structure before its burn has ended.
            - value: (q + u + top + s) / (u + top + s)
              why: That keeps the empty first stage, which has already been dropped.
        verify: 'now = sum([p, s, q, u, r, w, L]) - p - s; near(now - now / answer, q)'
        steps:
          - title: Find the load on top of this stage
            text: |
              The third stage has not fired yet, so it is still full.
              $$@{r} + @{w} + @{L} = @{top}\ \text{t}$$
          - title: Add the stage, empty and then full
            text: |
              Stage 1 is gone. At burnout the mass is $@{top} + @{u} = @{top + u}$ t, and at ignition it is @{q} t more.
          - title: Divide ignition mass by burnout mass
            text: |
              Only this stage's propellant separates the two.
              $$R = \frac{@{q + u + top}}{@{u + top}} \approx @{fix((q + u + top) / (u + top), 2)}$$
        takeaway: To any stage, all the full stages above it are just payload.
      - id: ratio-from-two-coefficients
        title: A mass ratio without any masses
        skill: 2
        kind: chain
        variants:
          - {k: 0.08, l: 0.25}
          - {k: 0.12, l: 0.2}
          - {k: 0.06, l: 0.4}
        prompt: |
          A stage's dry mass is @{k} of its own fueled mass. The load above it is @{l} of that same fueled mass. What is the mass ratio of its burn?
        choice:
          show: '@{fix(it, 2)}'
          right: {value: (1 + l) / (k + l)}
          wrong:
            - value: 1 / k
              why: That is the ratio of the stage flying with nothing on top.
            - value: 1 / (k + l)
              why: That counts the load at burnout but not at ignition.
            - value: (1 + l) / l
              why: That leaves only the load at burnout, when the empty stage is still attached.
        verify: near((1 + l) * (1 - 1 / answer), 1 - k)
        steps:
          - title: Pick a convenient size for the stage
            text: |
              A ratio does not depend on scale, so let the fueled stage be 100 t. It is then @{100 * k} t dry, under a load of @{100 * l} t.
          - title: Find the stack's mass at both ends of the burn
            text: |
              The load is there throughout, so the stack goes from @{100 + 100 * l} t to $@{100 * k} + @{100 * l} = @{100 * k + 100 * l}$ t.
          - title: Form the ratio
            text: |
              $$R = \frac{@{100 + 100 * l}}{@{100 * k + 100 * l}} \approx @{fix((1 + l) / (k + l), 2)}$$
              This is $(1 + \lambda)/(\epsilon + \lambda)$, for a stage of any size.
        takeaway: A stage's structural coefficient and payload ratio together fix its mass ratio.
      - id: stack-from-payload-ratios
        title: Building a stack from the top down
        skill: 2
        kind: chain
        variants:
          - {L: 4, a: 0.25, b: 0.2, k: 0.08}
          - {L: 3, a: 0.2, b: 0.15, k: 0.1}
          - {L: 10, a: 0.4, b: 0.25, k: 0.06}
        let:
          U: L / b
          S: (U + L) / a
        prompt: |
          A stage's payload ratio is all the mass above it over its own fueled mass. A two-stage rocket for a @{L} t satellite has payload ratios of @{a} for stage 1 and @{b} for stage 2. Structure is @{100 * k}% of stage 1's fueled mass. How much propellant does stage 1 hold?
        number:
          answer: S * (1 - k)
          decimals: 1
          unit: t
          slips:
            - value: U / a * (1 - k)
              why: That has stage 1 lift only stage 2, but it lifts the satellite too.
            - value: L / a * (1 - k)
              why: That has stage 1 lift only the satellite, without the full second stage.
            - value: S
              why: That is the whole fueled stage, including its structure.
        verify: 'above = a * answer / (1 - k); near(L / (above - L), b)'
        steps:
          - title: Size the stage whose load is known
            text: |
              Stage 2 carries only the satellite, so its fueled mass is
              $$\frac{@{L}}{@{b}} = @{U}\ \text{t}$$
          - title: Size the stage beneath it
            text: |
              Stage 1 carries both of those.
              $$\frac{@{U} + @{L}}{@{a}} = @{S}\ \text{t}$$
          - title: Take out its structure
            text: |
              The other @{100 - 100 * k}% is propellant.
              $$@{1 - k} \times @{S} = @{fix(S * (1 - k), 1)}\ \text{t}$$
        takeaway: Design a stack from the payload downward, since each stage sets the load for the one below.
  - id: what-staging-buys
    title: What Staging Buys
    cards:
      - title: The stages' delta-vs add
        text: |
          Each stage starts at the speed that the last one reached. So use the rocket equation once for each burn, with its own exhaust velocity and mass ratio, and add.
          $$\Delta v = v_1\ln R_1 + v_2\ln R_2$$
          Separation adds no speed by itself. It helps by making the next burn's mass ratio larger.

          A stack burns from 62 t to 17 t, and then from 12 t to 3 t. With exhaust at 3 km/s, it gains $3.88 + 4.16 = 8.04$ km/s.
      - title: The share that is payload
        text: |
          The **payload fraction** is the payload over the ignition mass. Let a stage's structure be the share $\epsilon$ of its own fueled mass, and let it need a mass ratio $R$. With a payload fraction $f$, the share left at burnout is $f + \epsilon(1 - f) = 1/R$, so
          $$f = \frac{1/R - \epsilon}{1 - \epsilon}$$
          With $R = 4$ and $\epsilon = 0.1$, this is one sixth. A stack's fractions **multiply**, so two such stages deliver 1/36. No single stage can have $R$ above $1/\epsilon$.
    problems:
      - id: why-dropping-helps
        title: Where the benefit of staging comes from
        skill: 3
        prompt: |
          Two identical two-stage rockets fly in deep space. One gently releases its empty first stage, and the other keeps it attached while stage 2 fires. Why does the first rocket end up faster?
        choice:
          right: Its second burn has a larger mass ratio
          wrong:
            - text: It jumps forward as the mass is released
              why: A gently released stage keeps its own momentum, so neither part changes speed.
            - text: Its second engine makes more thrust
              why: Thrust depends on the flow and speed of the exhaust, which are the same in both.
            - text: Its first burn has a larger mass ratio
              why: The rockets are identical until the first burn is over.
        steps:
          - title: Find where the two flights begin to differ
            text: |
              Both burn the same propellant from the same mass, so they are equally fast at the first burnout.
          - title: Consider the release itself
            text: |
              Letting go exerts no force. The empty stage simply coasts alongside.
          - title: Compare the second burns
            text: |
              Suppose that stage 2 and its payload burn from 10 t to 2 t, a ratio of 5. With a 6 t shell attached, they burn from 16 t to 8 t, a ratio of only 2.
        takeaway: Staging helps because later propellant no longer has to accelerate empty tanks.
      - id: two-stage-total
        title: The delta-v of a launcher
        skill: 3
        kind: chain
        variants:
          - {p: 280, s: 22, a: 3.0, q: 21, u: 2, b: 4.4, L: 7}
          - {p: 400, s: 25, a: 2.9, q: 100, u: 5, b: 3.4, L: 15}
          - {p: 120, s: 10, a: 2.8, q: 25, u: 3, b: 3.5, L: 2}
        let:
          U: q + u + L
          A: a * log((p + s + U) / (s + U))
          B: b * log(U / (u + L))
        prompt: |
          This rocket carries a @{L} t payload, and drops stage 1 before stage 2 fires. What is its total ideal delta-v?

          | | Stage 1 | Stage 2 |
          |---|---|---|
          | Propellant (t) | @{p} | @{q} |
          | Dry mass (t) | @{s} | @{u} |
          | $v_e$ (km/s) | @{a} | @{b} |
        number:
          answer: A + B
          decimals: 2
          unit: km/s
          slips:
            - value: a * log((p + s + L) / (s + L)) + B
              why: That has stage 1 carry only the payload, without the full second stage.
            - value: A + b * log((U + s) / (u + L + s))
              why: That keeps the empty first stage attached during the second burn.
        verify: near(answer, integrate(f(z) = a / (s + q + u + L + z), 0, p) + integrate(h(z) = b / (u + L + z), 0, q))
        steps:
          - title: List the mass at each end of each burn
            text: |
              The stack starts at @{p + s + U} t and burns down to @{s + U} t. Dropping @{s} t leaves @{U} t, which burns down to @{u + L} t.
          - title: Find what the first stage gives
            text: |
              Use its own exhaust velocity.
              $$@{a}\ln\left(\frac{@{p + s + U}}{@{s + U}}\right) \approx @{fix(A, 3)}\ \text{km/s}$$
          - title: Find what the second stage gives
            text: |
              It has far less propellant, but also far less to push.
              $$@{b}\ln\left(\frac{@{U}}{@{u + L}}\right) \approx @{fix(B, 3)}\ \text{km/s}$$
          - title: Add the gains
            text: |
              Stage 2 starts with the speed that stage 1 gave it.
              $$@{fix(A, 3)} + @{fix(B, 3)} \approx @{fix(A + B, 2)}\ \text{km/s}$$
        takeaway: Give each stage its own rocket equation, with everything above it on board, and add the results.
      - id: ceiling-of-one-stage
        title: The most that one stage can do
        skill: 4
        variants:
          - {k: 8, v: 3.1}
          - {k: 12.5, v: 4.2}
          - {k: 10, v: 2.7}
        prompt: |
          A company can build a single stage of any size, but structure is always @{k}% of its fueled mass. Its effective exhaust velocity is @{v} km/s. What delta-v does it approach as the stage is made enormous beside its payload?
        number:
          answer: v * log(100 / k)
          decimals: 2
          unit: km/s
          slips:
            - value: v
              why: The exhaust velocity is not a limit. The mass ratio is what runs out.
            - value: v * log((100 - k) / k)
              why: That divides the propellant by the structure, but the starting mass includes both.
        verify: near(answer, v * log((1e9 + 1) / (1e7 * k + 1)))
        steps:
          - title: See what happens to the payload's share
            text: |
              Beside a huge stage it counts for nothing. The structure does not fade away, since it grows with the propellant.
          - title: Find the best possible mass ratio
            text: |
              With no payload, every 100 t burns down to @{k} t.
              $$R = \frac{100}{@{k}} = @{100 / k}$$
          - title: Turn that into a delta-v
            text: |
              $$@{v}\ln(@{100 / k}) \approx @{fix(v * log(100 / k), 2)}\ \text{km/s}$$
              Reaching low Earth orbit takes about 9.4 km/s, so no size of this stage could do it alone.
        takeaway: Structure sets a ceiling on one stage's delta-v that extra size cannot break.
      - id: two-stages-against-one
        title: The payload gained by splitting a rocket
        skill: 4
        kind: chain
        variants:
          - {d: 9.2, v: 4.4, k: 0.1}
          - {d: 9.0, v: 3.5, k: 0.06}
          - {d: 9.4, v: 4.3, k: 0.08}
        let:
          A: exp(-d / v)
          B: exp(-d / 2 / v)
          f: (A - k) / (1 - k)
          h: (B - k) / (1 - k)
        prompt: |
          Two rockets of equal liftoff mass must each give @{d} km/s. One has a single stage, and the other has two that share the delta-v equally. Every stage has $v_e = @{v}$ km/s, and a dry mass of @{k} times its own fueled mass. How many times as much payload does the two-stage rocket carry?
        number:
          answer: h^2 / f
          significant: 3
          slips:
            - value: h / f
              why: That counts everything above the first stage as payload, but most of it is the second stage.
            - value: '1'
              why: The mass ratios multiply to the same total, but the single stage ends with far more structure on board.
        verify: 'D(z) = -v * log(z + k * (1 - z)); one = root(f(z) = D(z) - d, 0, 1); near(2 * D(sqrt(answer * one)), d)'
        steps:
          - title: Find the single stage's payload fraction
            text: |
              The share left at burnout is $e^{-@{d}/@{v}} \approx @{fix(A, 5)}$. It is payload plus structure, $f + @{k}(1 - f)$, so
              $$f = \frac{@{fix(A, 5)} - @{k}}{@{1 - k}} \approx @{sig(f, 3)}$$
          - title: Repeat for a stage that does half the job
            text: |
              Now the share left is $e^{-@{d / 2}/@{v}} \approx @{fix(B, 4)}$.
              $$\frac{@{fix(B, 4)} - @{k}}{@{1 - k}} \approx @{fix(h, 4)}$$
          - title: Stack two of those and compare
            text: |
              The first stage's load is the second one's ignition mass, so their fractions multiply.
              $$\frac{@{fix(h, 4)}^2}{@{sig(f, 3)}} \approx @{sig(h^2 / f, 3)}$$
        takeaway: Staging pays most when a single stage would be close to its ceiling.
      - id: add-a-kick-stage
        title: Adding a small stage on top
        skill: 3
        kind: chain
        variants:
          - {p: 20, s: 2.5, L: 0.5, q: 2, u: 0.2}
          - {p: 27, s: 3.4, L: 0.6, q: 1.8, u: 0.2}
          - {p: 14, s: 2.2, L: 0.3, q: 1.1, u: 0.1}
        let:
          A: 4.4 * log(1 + p / (s + L))
          n: s + L + q + u
          B: 4.4 * log(1 + p / n)
          C: 2.8 * log(1 + q / (u + L))
        prompt: |
          A main stage in orbit carries a @{L} t probe. Engineers add a kick stage between them, to fire after the main stage is dropped. By how much does the probe's **total** delta-v rise?

          | | Main | Kick |
          |---|---|---|
          | Propellant (t) | @{p} | @{q} |
          | Dry mass (t) | @{s} | @{u} |
          | $v_e$ (km/s) | 4.4 | 2.8 |
        number:
          answer: B + C - A
          decimals: 2
          unit: km/s
          slips:
            - value: C
              why: That is the kick stage's own delta-v, but its mass also costs the main stage some.
            - value: B + C
              why: That is the new total, from which the original delta-v must be subtracted.
        verify: near(answer, integrate(f(z) = 4.4 / (s + L + q + u + z) - 4.4 / (s + L + z), 0, p) + integrate(h(z) = 2.8 / (u + L + z), 0, q))
        steps:
          - title: Find the delta-v without the addition
            text: |
              The main stage pushes only itself and the probe.
              $$4.4\ln\left(\frac{@{p + s + L}}{@{s + L}}\right) \approx @{fix(A, 3)}\ \text{km/s}$$
          - title: Redo the main burn with its heavier load
            text: |
              The full kick stage adds @{q + u} t at both ends of that burn.
              $$4.4\ln\left(\frac{@{p + n}}{@{n}}\right) \approx @{fix(B, 3)}\ \text{km/s}$$
          - title: Fire the kick stage
            text: |
              It is free of the main stage's @{s} t of structure.
              $$2.8\ln\left(\frac{@{q + u + L}}{@{u + L}}\right) \approx @{fix(C, 3)}\ \text{km/s}$$
          - title: Compare the totals
            text: |
              In km/s, the new total exceeds the old by
              $$@{fix(B, 3)} + @{fix(C, 3)} - @{fix(A, 3)} \approx @{fix(B + C - A, 2)}$$
        takeaway: An added stage slows every stage below it, so its net gain is less than its own delta-v.
  - id: boosters-and-splits
    title: Boosters and the Best Split
    cards:
      - title: Engines that burn together
        text: |
          Strap-on **boosters** fire at the same time as the **core** stage. While they do, the rocket acts like one engine with the total thrust and the total flow.
          $$v_\text{eff} = \frac{F_\text{total}}{\dot m_\text{total}}$$
          So the effective exhaust velocity, or specific impulse, is an average weighted by **mass flow**. Flows of 30 kg/s at 250 s and 10 kg/s at 450 s give 300 s.

          In the rocket equation for this phase, count the propellant burned by the core as well as by the boosters.
      - title: Similar stages should share equally
        text: |
          A stage's mass grows faster and faster with its delta-v. Moving work from one stage to an equally loaded twin therefore costs more than it saves.

          So stages with the same exhaust velocity and structural coefficient carry the most payload when they give **equal delta-v**. They then have equal mass ratios, and each ignition mass is the same multiple of the load above. A stack might go 32 t, 8 t, and then 2 t of payload.

          If one stage differs only in having a faster exhaust, it should take a larger share.
    problems:
      - id: blend-by-flow
        title: Two boosters and a core
        skill: 5
        variants:
          - {a: 1800, A: 270, b: 300, B: 430}
          - {a: 250, A: 275, b: 400, B: 340}
          - {a: 600, A: 260, b: 250, B: 420}
        let:
          S: 2 * a * A + b * B
        prompt: |
          Two boosters **each** use @{a} kg/s at a specific impulse of @{A} s. The core between them uses @{b} kg/s at @{B} s. What is the effective specific impulse while all three burn?
        number:
          answer: S / (2 * a + b)
          significant: 3
          unit: s
          slips:
            - value: (A + B) / 2
              why: That weights the two values equally, but the boosters expel more of the mass.
            - value: (a * A + b * B) / (a + b)
              why: That counts only one of the two boosters.
        verify: near(2 * a * (answer - A), b * (B - answer))
        steps:
          - title: Add up the flows
            text: |
              The boosters together use @{2 * a} kg/s, so the total is $@{2 * a} + @{b} = @{2 * a + b}$ kg/s.
          - title: Add up the thrusts
            text: |
              Each is $\dot m I_{sp}g_0$. Leave out $g_0$, since it will cancel.
              $$@{2 * a}(@{A}) + @{b}(@{B}) = @{commas(S)}$$
          - title: Treat the three as one engine
            text: |
              $$I_{sp} = \frac{@{commas(S)}}{@{2 * a + b}} \approx @{sig(S / (2 * a + b), 3)}\ \text{s}$$
              It lies nearer the boosters' value, as they supply more of the exhaust.
        takeaway: The specific impulse of engines firing together is their average, weighted by mass flow.
      - id: rank-the-splits
        title: Four ways to share the work
        skill: 6
        prompt: |
          Two stages must give 9 km/s in all. Both have $v_e = 3.5$ km/s, and a dry mass of 10% of their own fueled mass. For a fixed liftoff mass, order these splits by payload, **most** first. Each lists the lower stage's share and then the upper's.
        order:
          - text: 4.5 and 4.5 km/s
            why: Equal shares suit identical technology, and deliver 3.8% of the liftoff mass.
          - text: 3 and 6 km/s
            why: It is 1.5 km/s from the even split, and delivers 3.2%.
          - text: 7 and 2 km/s
            why: It is 2.5 km/s from the even split, and delivers 2.0%.
          - text: 1 and 8 km/s
            why: The upper stage is almost at its ceiling of 8.06 km/s, so only 0.1% is payload.
        verify: 'P(d) = (exp(-d / 3.5) - 0.1) * (exp((d - 9) / 3.5) - 0.1) / 0.81; round(100 * [P(4.5), P(3), P(7), P(1)], 1) == [3.8, 3.2, 2.0, 0.1]'
        steps:
          - title: Ask whether it matters which stage does more
            text: |
              The overall payload fraction is the product of the two stages' fractions. With the same technology, swapping their shares leaves that product unchanged.
          - title: Locate the best split
            text: |
              Each extra km/s costs a stage a larger part of its payload than the last. So the product peaks at equal shares and falls on both sides.
          - title: Rank by the distance from that split
            text: |
              The four plans are 0, 1.5, 2.5 and 3.5 km/s away from 4.5 km/s each, and their payloads fall in that order.
        takeaway: With similar stages, the more lopsided the split of delta-v, the less payload arrives.
      - id: best-upper-stage-mass
        title: How big the upper stage should be
        skill: 6
        kind: chain
        variants:
          - {M: 200, L: 8}
          - {M: 108, L: 3}
          - {M: 490, L: 10}
        let:
          k: sqrt(M / L)
        prompt: |
          A two-stage rocket has a liftoff mass of @{M} t, including @{L} t of payload. Its stages have the same exhaust velocity and structural coefficient. What fueled mass should the **upper stage alone** have for the greatest delta-v?
        choice:
          show: '@{fix(it, 0)} t'
          right: {value: L * k - L}
          wrong:
            - value: (M - L) / 2
              why: That makes the stages equal in mass. It is their delta-vs that should be equal.
            - value: L * k
              why: That is the mass at the second ignition, which includes the payload.
            - value: M - L * k
              why: That is the best mass for the lower stage.
        verify: near(answer, argmax(f(z) = log(M / (z + L + 0.1 * (M - L - z))) + log((z + L) / (0.1 * z + L)), 1, M - L), 0.001)
        steps:
          - title: State what similar stages should have in common
            text: |
              They should give equal delta-v. Each ignition mass is then the same multiple $k$ of the load above that stage.
          - title: Find that multiple
            text: |
              Two such steps lead from the payload to the liftoff mass, so $@{L}k^2 = @{M}$.
              $$k = \sqrt{\frac{@{M}}{@{L}}} = @{k}$$
          - title: Find the upper stage's own mass
            text: |
              It ignites at $@{k} \times @{L} = @{k * L}$ t. Without the payload, that is @{k * L - L} t.
        takeaway: Equal delta-vs need very unequal stages, with the masses falling by the same factor at each step.
      - id: delta-v-with-boosters
        title: The delta-v before the boosters drop
        skill: 5
        kind: chain
        variants:
          - {M: 760, F: 9100, a: 2.6, G: 1200, b: 4.0, t: 130}
          - {M: 440, F: 5400, a: 2.7, G: 1050, b: 4.2, t: 110}
          - {M: 300, F: 2500, a: 2.5, G: 1920, b: 3.2, t: 90}
        let:
          q: F / a + G / b
          v: (F + G) / q
          n: M - q * t / 1000
        prompt: |
          A @{M} t rocket fires its boosters and core together for @{t} s, at the steady values below. What ideal delta-v does it gain in that time?

          | Engines | Thrust (kN) | $v_e$ (km/s) |
          |---|---|---|
          | All boosters | @{F} | @{a} |
          | Core | @{G} | @{b} |
        number:
          answer: v * log(M / n)
          decimals: 2
          unit: km/s
          slips:
            - value: (a + b) / 2 * log(M / n)
              why: That takes a plain average of the exhaust velocities, although the flows differ.
            - value: v * log(M / (M - F / a * t / 1000))
              why: That removes only the boosters' propellant, but the core is burning too.
        verify: near(1000 * answer, integrate(f(s) = (F + G) / (M - s * (F / a + G / b) / 1000), 0, t))
        steps:
          - title: Find each flow of propellant
            text: |
              Flow is thrust over exhaust velocity, and kN over km/s gives kg/s.
              $$\frac{@{F}}{@{a}} + \frac{@{G}}{@{b}} = @{q}\ \text{kg/s}$$
          - title: Merge the engines into one
            text: |
              Divide the total thrust by the total flow.
              $$v_\text{eff} = \frac{@{F + G}}{@{q}} \approx @{fix(v, 3)}\ \text{km/s}$$
          - title: Find the mass at the end of the phase
            text: |
              In @{t} s, that flow removes @{M - n} t and leaves @{n} t, with the boosters still attached.
          - title: Use one rocket equation for the phase
            text: |
              $$@{fix(v, 3)}\ln\left(\frac{@{M}}{@{n}}\right) \approx @{fix(v * log(M / n), 2)}\ \text{km/s}$$
        takeaway: Treat engines that burn together as one stage, with their total thrust and total flow.
      - id: lightest-two-stage-rocket
        title: The lightest rocket for a satellite
        skill: 6
        kind: chain
        variants:
          - {L: 2, d: 9.4, v: 3.2, k: 0.08}
          - {L: 5, d: 9.6, v: 4.3, k: 0.11}
          - {L: 0.3, d: 9.2, v: 3.0, k: 0.09}
        let:
          B: exp(-d / 2 / v)
          h: (B - k) / (1 - k)
        prompt: |
          A two-stage rocket must give @{d} km/s to a @{L} t satellite. Both stages have $v_e = @{v}$ km/s, and a dry mass of @{k} times their own fueled mass. What is the least possible liftoff mass, satellite included?
        number:
          answer: L / h^2
          significant: 3
          unit: t
          slips:
            - value: L / B^2
              why: That gives the stages no dry mass at all.
            - value: 2 * L / h
              why: That doubles the upper stack, but the lower stage has to push that whole stack.
            - value: L / (B - k)^2
              why: That takes the dry mass as a share of the whole stack, instead of the stage alone.
        verify: 'D(z) = v * log(answer / (z + k * (answer - z))) + v * log(z / (L + k * (z - L))); near(D(argmax(D, L, answer)), d)'
        steps:
          - title: Choose the split
            text: |
              The stages have the same technology, so each should give @{d / 2} km/s. The share of mass left after such a burn is
              $$e^{-@{d / 2}/@{v}} \approx @{fix(B, 4)}$$
          - title: Find the share that each stage can carry
            text: |
              What is left is the load $f$ plus the structure, $@{k}(1 - f)$.
              $$f = \frac{@{fix(B, 4)} - @{k}}{@{1 - k}} \approx @{fix(h, 4)}$$
          - title: Work down from the satellite
            text: |
              Dividing by $f$ once gives the mass at the second ignition, and twice gives the mass at liftoff.
              $$\frac{@{L}}{@{fix(h, 4)}^2} \approx @{sig(L / h^2, 3)}\ \text{t}$$
        takeaway: Split the delta-v equally, find one stage's payload fraction, and divide by it once for each stage.
