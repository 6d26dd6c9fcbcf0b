skills:
  - Get thrust from the flow and speed of the exhaust
  - Compare thrust with weight at liftoff
  - Read total impulse and average thrust from a thrust curve
  - Move between specific impulse and exhaust velocity
  - Work out propellant flow and burn time
  - Pick the kind of propulsion that suits a job
lessons:
  - id: push-and-liftoff
    title: The Push and the Liftoff
    cards:
      - title: Thrust comes from throwing mass
        text: |
          A rocket pushes its **propellant** out backward, and the propellant pushes the rocket forward. That force, the **thrust**, equals the momentum given to the exhaust each second.
          $$F = \dot m\,v_e$$
          Here $\dot m$ is the **mass flow** in kg/s, and $v_e$ is the exhaust's speed relative to the rocket. An engine that expels 4 kg/s at 2500 m/s makes 10,000 N, or 10 kN.

          Nothing outside is needed to push against. In this lesson, we ignore the small extra effect of pressure at the nozzle's exit.
      - title: Only the surplus accelerates
        text: |
          A rocket standing upright has thrust pushing up and its weight $mg$ pulling down. It lifts off only if its **thrust-to-weight ratio**, $F/(mg)$, is above 1.
          $$a = \frac{F - mg}{m}$$
          With $g = 9.81$ m/s², a ratio of 1.5 gives half of $g$, or about 4.9 m/s².

          Large masses are given in **tonnes** (t) of 1000 kg. Tonnes times m/s² gives kilonewtons, so a 10 t rocket weighs 98.1 kN.
        figures:
          - alt: An upright rocket has a long thrust arrow pointing up and a shorter weight arrow pointing down.
            diagram: |
              height 140
              polygon -0.4,0 0.4,0 0.4,3 0,4 -0.4,3 fill
              arrow -1.4,0.5 -1.4,3.5 "Thrust" green mid left
              arrow 1.4,3 1.4,1 "Weight" orange mid right
    problems:
      - id: push-in-a-vacuum
        title: An engine far from any air
        skill: 1
        prompt: |
          A probe coasts away from Earth at 5 km/s. Its engine expels gas backward at 3 km/s relative to the probe, so even the exhaust moves away from Earth. What happens while the engine fires?
        choice:
          right: It gets the same thrust as it would at rest
          wrong:
            - text: It gets no thrust, having outrun its exhaust
              why: The exhaust speed is no speed limit. The gas still loses 3 km/s, and the probe gains that momentum.
            - text: It is pulled back, as the exhaust moves forward
              why: The gas was already moving forward in the tank. It is the change in its velocity that makes a force.
            - text: It gets no thrust, with no air to push on
              why: The probe pushes on its own propellant, so it needs no air.
        steps:
          - title: Follow one kilogram of propellant
            text: |
              In the tank it moves at 5 km/s with the probe. After leaving, it moves at $5 - 3 = 2$ km/s.
          - title: Find its change in momentum
            text: |
              It has been slowed by 3 km/s. Starting from rest, it would go from 0 to $-3$ km/s, which is the same change.
          - title: Give the opposite change to the probe
            text: |
              Each kilogram hands over the same forward momentum at any flight speed, so the thrust is unchanged.
        takeaway: Thrust depends on the exhaust's speed relative to the rocket, not on how fast the rocket is going.
      - id: thrust-from-a-test
        title: Thrust from a drained tank
        skill: 1
        variants:
          - {m: 900, t: 30, v: 2.8}
          - {m: 1500, t: 20, v: 3.2}
          - {m: 360, t: 45, v: 4.4}
        prompt: |
          In a steady test, an engine uses @{m} kg of propellant in @{t} s. The exhaust leaves at @{v} km/s. Ignoring pressure effects, what is the thrust?
        number:
          answer: m / t * v
          unit: kN
          slips:
            - value: m * v
              why: That is the momentum of all the exhaust. Thrust is the momentum given in one second.
            - value: m / t * v^2 / 2
              why: That uses kinetic energy, and gives the power of the jet in megawatts.
        verify: near(integrate(f(s) = 1000 * answer, 0, t), m * 1000 * v)
        steps:
          - title: Find the mass that leaves each second
            text: |
              The test is steady, so the propellant is shared evenly over the time.
              $$\dot m = \frac{@{m}}{@{t}} = @{m / t}\ \text{kg/s}$$
          - title: Find the momentum that it carries
            text: |
              Each kilogram leaves at @{1000 * v} m/s, so the engine pushes the gas with
              $$@{m / t} \times @{1000 * v} = @{commas(1000 * v * m / t)}\ \text{N}$$
          - title: Turn the force around
            text: |
              By Newton's third law, the gas pushes the engine just as hard. The thrust is @{m / t * v} kN.
        takeaway: Thrust is the mass expelled per second times the speed at which it leaves.
      - id: liftoff-acceleration
        title: The first moment of flight
        skill: 2
        variants:
          - {m: 550, F: 7600}
          - {m: 13, F: 190}
          - {m: 2900, F: 34000}
        let:
          W: 9.81 * m
        prompt: |
          The rocket shown has just left its pad, heading straight up. What is its acceleration? Use $g = 9.81$ m/s², and 1000 kg for a tonne (t).
        figures:
          - alt: An upright rocket of @{m} tonnes has a thrust of @{F} kilonewtons.
            diagram: |
              height 140
              polygon -0.4,0 0.4,0 0.4,3 0,4 -0.4,3 fill
              ground -3,-0.4 3,-0.4
              text 0.7,2 "Mass @{m} t" right
              arrow -1.2,0.5 -1.2,3.5 "Thrust @{F} kN" green mid left
        number:
          answer: F / m - 9.81
          decimals: 2
          unit: m/s²
          slips:
            - value: F / m
              why: That lets all the thrust accelerate the rocket, but most of it only holds up the weight.
            - value: F / W
              why: That is the thrust-to-weight ratio, which has no unit.
        verify: near(m * answer + m * 9.81, F)
        steps:
          - title: Find the force that opposes the thrust
            text: |
              The rocket is barely moving, so there is no drag yet. Its weight is
              $$@{m} \times 9.81 = @{W}\ \text{kN}$$
          - title: Find the net force
            text: |
              The two forces point opposite ways.
              $$@{F} - @{W} = @{round(F - W, 2)}\ \text{kN}$$
          - title: Apply Newton's second law
            text: |
              Kilonewtons over tonnes is the same as newtons over kilograms.
              $$a = \frac{@{round(F - W, 2)}}{@{m}} \approx @{fix(F / m - 9.81, 2)}\ \text{m/s}^2$$
        takeaway: At liftoff, subtract the weight from the thrust before dividing by the mass.
      - id: engines-with-a-spare
        title: Enough engines to lose one
        skill: 2
        kind: chain
        variants:
          - {m: 480, F: 780, r: 1.2}
          - {m: 150, F: 540, r: 1.25}
          - {m: 320, F: 740, r: 1.3}
        let:
          need: r * m * 9.81
          n: ceil(need / F)
        prompt: |
          A @{m} t rocket uses identical engines of @{F} kN each. Its liftoff thrust-to-weight ratio must be at least @{r}, even with **one engine failed**. How many engines does it need? Keep the mass fixed, and use $g = 9.81$ m/s².
        number:
          answer: n + 1
          slips:
            - value: n
              why: That many must be working, so one failure would leave too few.
            - value: ceil(r * m / F) + 1
              why: That compares the thrust with the mass in tonnes. Multiply by $g$ to get the weight.
        verify: (answer - 1) * F / (m * 9.81) >= r and (answer - 2) * F / (m * 9.81) < r
        steps:
          - title: Turn the ratio into a thrust
            text: |
              The working engines must give @{r} times the weight.
              $$@{r} \times @{m} \times 9.81 \approx @{fix(need, 0)}\ \text{kN}$$
          - title: Count the engines that must work
            text: |
              $$\frac{@{fix(need, 0)}}{@{F}} \approx @{fix(need / F, 2)}$$
              Rounding down would fall short, so it takes @{n}.
          - title: Allow for the failure
            text: |
              The dead engine gives no thrust, so the rocket must carry $@{n} + 1 = @{n + 1}$.
        takeaway: Size a cluster for its worst allowed case, and round the number of engines up.
      - id: waiting-to-lift
        title: A lander that starts too heavy
        skill: 2
        kind: chain
        variants:
          - {m: 5000, q: 6, v: 3000}
          - {m: 2100, q: 2.5, v: 2900}
          - {m: 8800, q: 10, v: 3200}
        let:
          F: q * v
          M: F / 3.71
        prompt: |
          A lander of @{m} kg stands on Mars, where $g = 3.71$ m/s². Its engine starts, and steadily expels @{q} kg/s straight down at @{v} m/s. Ignoring pressure effects, how long does it burn before the lander leaves the ground?
        number:
          answer: (m - M) / q
          decimals: 1
          unit: s
          slips:
            - value: '0'
              why: The thrust starts out smaller than the weight, so the ground is still carrying some of the load.
            - value: (m * 3.71 - F) / q
              why: That divides the excess weight, in newtons, by a flow of mass. Turn it into kilograms first.
        verify: near(answer, root(f(s) = q * v / (m - q * s) - 3.71, 0, 200))
        steps:
          - title: Compare the thrust with the starting weight
            text: |
              $$F = @{q} \times @{v} = @{commas(F)}\ \text{N}$$
              The weight is $@{m} \times 3.71 = @{commas(m * 3.71)}$ N, so the lander stays put while it gets lighter.
          - title: Find the mass that this thrust can lift
            text: |
              Liftoff comes when the thrust-to-weight ratio reaches 1.
              $$m = \frac{@{commas(F)}}{3.71} \approx @{fix(M, 1)}\ \text{kg}$$
          - title: Find the time to shed the excess
            text: |
              The mass falls by @{q} kg each second.
              $$t = \frac{@{m} - @{fix(M, 1)}}{@{q}} \approx @{fix((m - M) / q, 1)}\ \text{s}$$
        takeaway: At constant thrust, the thrust-to-weight ratio keeps rising as propellant is used.
  - id: impulse-and-efficiency
    title: Impulse and Efficiency
    cards:
      - title: Impulse is the area under the curve
        text: |
          A motor's **total impulse** $I$ adds up its thrust over the whole burn, in newton-seconds (N s). It is the area under the **thrust curve**, so split that into triangles, rectangles and trapezoids. A trapezoid's area is its width times the average of its two heights.

          The **average thrust** is $I$ divided by the burn time. This motor gives $20 + 5 = 25$ N s in 3 s, an average of 8.3 N.
        figures:
          - alt: Thrust holds at 10 newtons for 2 seconds, then falls steadily to zero at 3 seconds. The area beneath is shaded.
            plot: |
              x 0..4 "t (s)" step=1
              y 0..15 "Thrust (N)" step=5
              axes height=110
              line 0,10 2,10 3,0 fill
      - title: Impulse for each kilogram
        text: |
          The impulse from each kilogram of propellant is the **effective exhaust velocity** $v_e$. Dividing it by $g_0 = 9.81$ m/s² gives the **specific impulse**, in seconds.
          $$v_e = \frac{I}{m_p} = \frac{F}{\dot m}$$
          $$I_{sp} = \frac{v_e}{g_0}$$
          The constant $g_0$ only changes the units, so it is 9.81 m/s² on every world.

          A motor that gets 981 N s from 0.5 kg of propellant has $v_e = 1962$ m/s and $I_{sp} = 200$ s. A higher value means less propellant for the same job.
    problems:
      - id: exhaust-on-another-world
        title: Specific impulse away from Earth
        skill: 4
        variants:
          - {s: 311, g: 1.62, place: the Moon}
          - {s: 225, g: 3.71, place: Mars}
          - {s: 320, g: 1.31, place: Europa}
        prompt: |
          An engine with a specific impulse of @{s} s fires just above @{place}, where gravity is @{g} m/s². Standard gravity is 9.81 m/s². What is its effective exhaust velocity?
        choice:
          show: '@{sig(it, 3)} m/s'
          right: {value: s * 9.81}
          wrong:
            - value: s * g
              why: That uses the local gravity, but specific impulse is defined with the standard value everywhere.
            - value: s / 9.81
              why: That divides by standard gravity. Seconds must be multiplied by m/s² to give m/s.
            - value: s * 9.81^2 / g
              why: That scales the exhaust up for the weaker gravity, which has no effect on the engine.
        verify: near(integrate(f(t) = 9.81 / answer, 0, s), 1)
        steps:
          - title: Decide which gravity belongs in the definition
            text: |
              The exhaust speed is set inside the engine, so it cannot depend on the pull of @{place}. The definition always uses $g_0$.
          - title: Undo the division by that constant
            text: |
              Since $I_{sp} = v_e/g_0$,
              $$v_e = @{s} \times 9.81 \approx @{sig(s * 9.81, 3)}\ \text{m/s}$$
          - title: Check the size
            text: |
              Chemical engines have exhaust velocities of roughly 2000 to 4500 m/s, and this lies in that range.
        takeaway: The gravity in specific impulse is a fixed conversion factor, wherever the engine fires.
      - id: triangular-curve
        title: The impulse of a short burn
        skill: 3
        variants:
          - {F: 20, a: 0.4, t: 1.6}
          - {F: 15, a: 0.2, t: 1.2}
          - {F: 25, a: 0.6, t: 1.4}
        prompt: |
          The plot shows a model rocket motor's thrust. Its corners lie on the grid. What is the total impulse?
        figures:
          - alt: Thrust rises steadily from zero to @{F} newtons at @{a} seconds, then falls steadily to zero at @{t} seconds.
            plot: |
              x 0..1.8 "t (s)" step=0.2
              y 0..30 "Thrust (N)" step=5
              line 0,0 @{a},@{F} @{t},0
        number:
          answer: F * t / 2
          unit: N s
          slips:
            - value: F * t
              why: That holds the peak thrust for the whole burn, but the motor only touches it.
            - value: F * a / 2
              why: That stops at the peak. A fading thrust still pushes the rocket forward.
        verify: near(answer, integrate(f(s) = F * s / a, 0, a) + integrate(h(s) = F * (t - s) / (t - a), a, t))
        steps:
          - title: Decide what on the plot is an impulse
            text: |
              Newtons times seconds is a height times a width, so we want the area under the curve.
          - title: Read the shape's dimensions
            text: |
              It is a triangle with a base of @{t} s and a height of @{F} N. Where the peak comes does not change its area.
          - title: Work out the area
            text: |
              A triangle fills half of the rectangle around it.
              $$I = \tfrac12(@{t})(@{F}) = @{F * t / 2}\ \text{N s}$$
        takeaway: Total impulse counts the whole area under a thrust curve, including the fading tail.
      - id: average-of-spike-and-plateau
        title: A motor with a starting spike
        skill: 3
        kind: chain
        variants:
          - {P: 40, S: 10, t: 3}
          - {P: 50, S: 20, t: 2.5}
          - {P: 60, S: 20, t: 3.5}
        let:
          A: P / 4
          B: (P + S) / 4
          C: S * (t - 1)
          I: A + B + C
        prompt: |
          This motor gives a strong kick and then a steady push. The corners of its curve lie on the grid. What is its average thrust over the whole burn?
        figures:
          - alt: Thrust rises steadily from zero to @{P} newtons at 0.5 seconds, falls steadily to @{S} newtons at 1 second, and holds until it cuts off at @{t} seconds.
            plot: |
              x 0..4 "t (s)" step=0.5
              y 0..70 "Thrust (N)" step=10
              line 0,0 0.5,@{P} 1,@{S} @{t},@{S} @{t},0
        number:
          answer: I / t
          decimals: 1
          unit: N
          slips:
            - value: (P + S) / 2
              why: That weights the peak and the plateau equally, but the plateau lasts much longer.
            - value: I
              why: That is the total impulse, which must still be spread over the burn time.
        verify: near(answer * t, integrate(f(s) = 2 * P * s, 0, 0.5) + integrate(h(s) = max(S, P - 2 * (P - S) * (s - 0.5)), 0.5, t), 0.0001)
        steps:
          - title: Cut the area at its corners
            text: |
              Cuts at 0.5 s and 1 s leave a triangle, a trapezoid and a rectangle. In N s, their areas are
              $$\begin{aligned} \tfrac12(0.5)(@{P}) &= @{A} \\ \tfrac12(0.5)(@{P} + @{S}) &= @{B} \\ @{t - 1} \times @{S} &= @{C} \end{aligned}$$
          - title: Add up the impulse
            text: |
              All three parts push the same way.
              $$@{A} + @{B} + @{C} = @{I}\ \text{N s}$$
          - title: Spread it over the burn
            text: |
              The average is the steady thrust that would give this impulse in the same @{t} s.
              $$\frac{@{I}}{@{t}} \approx @{fix(I / t, 1)}\ \text{N}$$
        takeaway: Average thrust is total impulse over burn time, not the midpoint of the highest and lowest thrusts.
      - id: rank-by-economy
        title: Four data sheets in different forms
        skill: 4
        kind: chain
        prompt: |
          Four engines must each deliver the same total impulse. Order them by the propellant that they need, **least** first. Use $g_0 = 9.81$ m/s².
        order:
          - text: Specific impulse of 440 s
            why: That is 4316 N s from each kilogram, the most of the four.
          - text: 60 kN from a flow of 18 kg/s
            why: Thrust over flow gives 3333 N s from each kilogram.
          - text: Effective exhaust velocity of 2.9 km/s
            why: An exhaust velocity of 2900 m/s is 2900 N s from each kilogram.
          - text: 900 kN s from 360 kg of propellant
            why: Its total is large, but each kilogram gives only 2500 N s.
        verify: 1 / (440 * 9.81) < 18 / 60000 and 18 / 60000 < 1 / 2900 and 1 / 2900 < 360 / 900000
        steps:
          - title: Choose one measure for all four
            text: |
              The propellant needed is $I/v_e$, so the engine with the highest effective exhaust velocity needs least.
          - title: Convert each description
            text: |
              One is given as 2900 m/s. In m/s, the others are
              $$\begin{aligned} 440 \times 9.81 &\approx 4316 \\ 60{,}000/18 &\approx 3333 \\ 900{,}000/360 &= 2500 \end{aligned}$$
          - title: Sort from the fastest exhaust
            text: |
              The order is 4316, 3333, 2900 and 2500 m/s. An engine's size plays no part.
        takeaway: Specific impulse, thrust per flow and impulse per kilogram all measure the same quality of an engine.
      - id: weigh-before-and-after
        title: Rating a motor on a test stand
        skill: 4
        kind: chain
        variants:
          - {F: 60, a: 1.5, t: 2.5, m: 125, n: 63}
          - {F: 40, a: 1, t: 2, m: 86, n: 52}
          - {F: 80, a: 2, t: 2.5, m: 198, n: 110}
        let:
          I: F * (a + t) / 2
          p: (m - n) / 1000
        prompt: |
          A hobby motor has a mass of @{m} g before the test shown, and @{n} g afterward. The curve's corners lie on the grid. What is its specific impulse? Use $g_0 = 9.81$ m/s².
        figures:
          - alt: Thrust holds at @{F} newtons from 0 to @{a} seconds, then falls steadily to zero at @{t} seconds.
            plot: |
              x 0..3 "t (s)" step=0.5
              y 0..100 "Thrust (N)" step=20
              axes height=140
              line 0,@{F} @{a},@{F} @{t},0
        number:
          answer: I / p / 9.81
          significant: 3
          unit: s
          slips:
            - value: 1000 * I / m / 9.81
              why: That divides by the whole motor's mass, but the casing is not expelled.
            - value: I / p
              why: That is the effective exhaust velocity in m/s, which is still to be divided by $g_0$.
            - value: F * t / p / 9.81
              why: That keeps full thrust to the end, although it fades after @{a} s.
        verify: near(m - 1000 * integrate(f(s) = F * min(1, (t - s) / (t - a)) / (9.81 * answer), 0, t), n, 0.0001)
        steps:
          - title: Get the impulse from the curve
            text: |
              The area is a rectangle plus a triangle.
              $$@{F * a} + \tfrac12(@{t - a})(@{F}) = @{I}\ \text{N s}$$
          - title: Find the mass that was expelled
            text: |
              The motor lost $@{m} - @{n} = @{m - n}$ g, which is @{p} kg.
          - title: Find the impulse per unit of propellant weight
            text: |
              Dividing by the mass gives $v_e$, and dividing by $g_0$ turns that into seconds.
              $$I_{sp} = \frac{@{I}}{@{p} \times 9.81} \approx @{sig(I / p / 9.81, 3)}\ \text{s}$$
        takeaway: Specific impulse counts only the mass that leaves the motor.
  - id: feeding-and-choosing
    title: Feeding and Choosing an Engine
    cards:
      - title: How fast the tanks drain
        text: |
          Thrust is mass flow times $v_e$, and $v_e = I_{sp}g_0$. So a chosen thrust fixes the flow, and the flow fixes how long a load $m_p$ lasts.
          $$\dot m = \frac{F}{I_{sp}g_0} \qquad t = \frac{m_p}{\dot m}$$
          A 9810 N engine with $I_{sp} = 250$ s uses 4 kg/s, so 600 kg lasts 150 s.

          Propellant means both **fuel** and **oxidizer**. At a **mixture ratio** of 3, that engine takes 3 kg of oxidizer with each kilogram of fuel, and stops when either runs out.
      - title: Four kinds of propulsion
        text: |
          A **solid** motor is simple, strong and keeps for years, but burns to the end once lit. A **liquid** engine has valves, so it can be built to throttle and restart. A **hybrid** feeds a liquid oxidizer over solid fuel, so closing one valve stops it.

          An **electric** thruster uses far less propellant, but its thrust is usually under a newton and it needs a vacuum.

          | Kind | Typical $I_{sp}$ (s) |
          |---|---|
          | Solid | 200 to 290 |
          | Hybrid | 230 to 320 |
          | Liquid | 280 to 460 |
          | Electric | 1500 to 4000 |
    problems:
      - id: four-jobs
        title: An engine for each job
        skill: 6
        prompt: |
          Match each job to the kind of propulsion that suits it best, using each kind once.
        match:
          - left: A strap-on booster with no feed system
            right: Solid
            why: Its fuel and oxidizer are already together in the case, so nothing has to be piped.
          - left: An upper stage that needs 100 kN at 450 s
            right: Liquid
            why: Of these four, only a liquid engine, burning hydrogen with oxygen, combines that thrust and specific impulse.
          - left: A stoppable motor with solid fuel
            right: Hybrid
            why: Cutting off its liquid oxidizer stops the solid fuel from burning.
          - left: A probe that can thrust gently for years
            right: Electric
            why: With no hurry, a tiny thrust is a fair price for a very fast exhaust.
        steps:
          - title: Separate the jobs by the thrust they need
            text: |
              Only the probe can make do with a fraction of a newton, so it gets the electric thruster.
          - title: Look for a demanding specific impulse
            text: |
              Solids and hybrids stop near 300 s, so 450 s at high thrust calls for a liquid engine.
          - title: Split the last two by control
            text: |
              Stopping on command needs a valve, which a hybrid has. The booster needs only one strong burn, so it can be a plain solid.
        takeaway: Choose propulsion by asking how much thrust, economy and control the job needs.
      - id: flow-for-a-thrust
        title: An engine's appetite
        skill: 5
        variants:
          - {F: 845, s: 282}
          - {F: 110, s: 450}
          - {F: 2200, s: 330}
        prompt: |
          An engine makes @{F} kN with a specific impulse of @{s} s. How much propellant does it use each second? Use $g_0 = 9.81$ m/s².
        number:
          answer: 1000 * F / (9.81 * s)
          significant: 3
          unit: kg/s
          slips:
            - value: 1000 * F / s
              why: That leaves out $g_0$, and gives the propellant's weight in newtons per second.
            - value: F / (9.81 * s)
              why: That leaves the thrust in kilonewtons, which gives tonnes per second.
        verify: near(integrate(f(t) = answer * 9.81, 0, s), 1000 * F)
        steps:
          - title: Find what each kilogram delivers
            text: |
              The impulse per kilogram is the effective exhaust velocity.
              $$v_e = @{s} \times 9.81 \approx @{fix(s * 9.81, 0)}\ \text{m/s}$$
          - title: Find the impulse needed each second
            text: |
              A thrust of @{F} kN delivers @{commas(1000 * F)} N s in every second.
          - title: Count the kilograms that supply it
            text: |
              Rearrange $F = \dot m\,v_e$.
              $$\dot m = \frac{@{commas(1000 * F)}}{@{fix(s * 9.81, 0)}} \approx @{sig(1000 * F / (9.81 * s), 3)}\ \text{kg/s}$$
        takeaway: For a given thrust, a higher specific impulse means a smaller flow of propellant.
      - id: xenon-endurance
        title: How long an ion thruster can run
        skill: 5
        kind: chain
        variants:
          - {F: 90, s: 3100, m: 80}
          - {F: 240, s: 1800, m: 150}
          - {F: 25, s: 2900, m: 40}
        let:
          I: m * s * 9.81
          t: I / (F / 1000)
        prompt: |
          An electric thruster gives @{F} mN at a specific impulse of @{s} s. For how many days can it run on @{m} kg of xenon? Use $g_0 = 9.81$ m/s², and 86,400 s for a day.
        number:
          answer: t / 86400
          significant: 3
          unit: days
          slips:
            - value: t / 86400 / 9.81
              why: That uses the specific impulse as if it were the exhaust velocity.
            - value: t / 86400000
              why: That reads the thrust as @{F} N, but a millinewton is a thousandth of a newton.
        verify: near(integrate(f(d) = 86.4 * F / (9.81 * s), 0, answer), m)
        steps:
          - title: Find the impulse stored in the tank
            text: |
              Each kilogram of xenon gives $I_{sp}g_0$. In N s, the total is
              $$@{m} \times @{s} \times 9.81 \approx @{sci(I, 4)}$$
          - title: Spend it at the given thrust
            text: |
              The thruster delivers only @{F / 1000} N s each second.
              $$t = \frac{@{sci(I, 4)}}{@{F / 1000}} \approx @{sci(t, 4)}\ \text{s}$$
          - title: Convert to days
            text: |
              $$\frac{@{sci(t, 4)}}{86{,}400} \approx @{sig(t / 86400, 3)}$$
              A chemical main engine would empty this tank in minutes.
        takeaway: An electric thruster delivers a large impulse, but it takes months to do so.
      - id: first-tank-to-empty
        title: Two tanks and one engine
        skill: 5
        kind: chain
        variants:
          - {F: 105, v: 3000, r: 2.5, O: 5000, U: 2200}
          - {F: 154, v: 4400, r: 6, O: 12600, U: 1900}
          - {F: 315, v: 3500, r: 3.5, O: 16800, U: 5400}
        let:
          q: 1000 * F / v
          u: q / (1 + r)
          a: O / (r * u)
          b: U / u
        prompt: |
          A stage holds @{commas(O)} kg of oxidizer and @{U} kg of fuel. Its engine always uses @{r} kg of oxidizer for each kilogram of fuel. It makes @{F} kN with an effective exhaust velocity of @{v} m/s. How long can it burn?
        number:
          answer: min(a, b)
          unit: s
          slips:
            - value: (O + U) / q
              why: That burns everything on board, but the tanks are not loaded in the engine's ratio.
            - value: max(a, b)
              why: 'That is how long the @{a < b ? "fuel" : "oxidizer"} would last, but the other tank is empty sooner.'
        verify: 'used = 1000 * F * answer / v; near(max(used / (1 + r) / U, used * r / (1 + r) / O), 1)'
        steps:
          - title: Find the total flow
            text: |
              Both liquids leave as exhaust, so both count toward the thrust.
              $$\dot m = \frac{@{commas(1000 * F)}}{@{v}} = @{q}\ \text{kg/s}$$
          - title: Split it by the mixture ratio
            text: |
              Fuel is one part in @{1 + r}, or @{u} kg/s. The other @{r * u} kg/s is oxidizer.
          - title: See which tank empties sooner
            text: |
              $$t_\text{ox} = \frac{@{commas(O)}}{@{r * u}} = @{a}\ \text{s}$$
              $$t_\text{fuel} = \frac{@{U}}{@{u}} = @{b}\ \text{s}$$
              The engine needs both, so it stops at @{min(a, b)} s.
        takeaway: A burn ends when either tank is empty, and whatever is left in the other is dead weight.
      - id: thruster-within-two-limits
        title: A deadline and a mass limit
        skill: 6
        kind: chain
        variants:
          - {I: 600, m: 50, d: 40, key: hall}
          - {I: 600, m: 25, d: 120, key: ion}
          - {I: 300, m: 105, d: 2, key: liquid}
        let:
          v: 1000 * I / m
          F: 1000 * I / (86400 * d)
        prompt: |
          A satellite needs @{I} kN s of impulse within @{d} days, from at most @{m} kg of propellant. Which single engine can do it?

          | Engine | Thrust (N) | $v_e$ (km/s) |
          |---|---|---|
          | Solid | 9000 | 2.7 |
          | Liquid | 400 | 3.1 |
          | Hall | 0.25 | 16 |
          | Ion | 0.08 | 30 |
        choice:
          pick: key
          options:
            - id: solid
              text: The solid motor
              why: It is quick, but it would use @{fix(I / 2.7, 0)} kg of propellant.
            - id: liquid
              text: The liquid engine
              why: It meets the deadline, but it would use @{fix(I / 3.1, 0)} kg of propellant.
            - id: hall
              text: The Hall thruster
              why: 'It would take @{fix(I / 21.6, 0)} days and @{fix(I / 16, 1)} kg, which breaks the limit on @{d < 10 ? "time" : "propellant"}.'
            - id: ion
              text: The ion thruster
              why: It uses the least propellant, but it would take @{fix(I / 6.912, 0)} days.
        verify: 'k = answer == "solid" ? 1 : answer == "liquid" ? 2 : answer == "hall" ? 3 : 4; Fs = [9000, 400, 0.25, 0.08]; vs = [2.7, 3.1, 16, 30]; Fs[k] * d * 86.4 >= I and vs[k] * m >= I'
        steps:
          - title: Turn the mass limit into a demand on the engine
            text: |
              Each kilogram must supply its share of the impulse, so $v_e$ must be at least
              $$\frac{@{I}}{@{m}} \approx @{sig(v / 1000, 3)}\ \text{km/s}$$
          - title: Turn the deadline into another
            text: |
              Even firing nonstop, the thrust must be at least
              $$\frac{@{commas(1000 * I)}}{@{d} \times 86{,}400} \approx @{sig(F, 2)}\ \text{N}$$
          - title: Keep the engine that passes both
            text: |
              Only the @{key == "hall" ? "Hall thruster" : key == "ion" ? "ion thruster" : "liquid engine"} has both an exhaust that fast and a thrust that large.
        takeaway: A propellant limit sets the least exhaust velocity, and a deadline sets the least thrust.
