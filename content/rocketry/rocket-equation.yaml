skills:
  - Get the mass ratio and propellant fraction from a list of masses
  - Find the ideal delta-v of a burn
  - Find the propellant that a given delta-v takes
  - Find the most payload that a stage can push to a target
  - Weigh a better engine against a lighter structure
  - Follow the propellant through a series of burns
lessons:
  - id: mass-ratio-and-delta-v
    title: Mass Ratio and Delta-V
    cards:
      - title: Before and after the burn
        text: |
          A rocket's starting mass $m_0$ has three parts. The **dry mass** is its tanks, engines and frame, the **payload** is what it delivers, and the rest is propellant. The final mass $m_f$ is everything still on board when the engine stops.

          The **mass ratio** is $R = m_0/m_f$. The **propellant fraction** is the share of $m_0$ that is burned, which is $1 - 1/R$.

          With 1 t dry, 1 t of payload and 8 t of propellant, $R = 5$ and the fraction is 80%.
      - title: The rocket equation
        text: |
          Each kilogram of exhaust speeds up a lighter rocket than the one before. Adding up those gains gives the ideal change in velocity, or **delta-v**, with no gravity or drag.
          $$\Delta v = v_e\ln\left(\frac{m_0}{m_f}\right)$$
          Here $\ln$ is the natural logarithm, and $v_e = I_{sp}g_0$ is the effective exhaust velocity.

          With $v_e = 3$ km/s and $R = 5$, the rocket gains 4.83 km/s, more than its own exhaust speed. Only the ratio matters, so every halving of the mass adds the same delta-v.
    problems:
      - id: ratio-from-a-list
        title: A mass ratio from a parts list
        skill: 1
        variants:
          - {U: 12, O: 30, d: 4, p: 3}
          - {U: 3, O: 18, d: 2.5, p: 5}
          - {U: 20, O: 70, d: 6, p: 12}
        let:
          M: U + O + d + p
        prompt: |
          A rocket burns all of its propellant. What is its mass ratio, starting mass over final mass?

          | Part | Mass (t) |
          |---|---|
          | Fuel | @{U} |
          | Oxidizer | @{O} |
          | Tanks and engine | @{d} |
          | Payload | @{p} |
        number:
          answer: M / (d + p)
          decimals: 2
          slips:
            - value: (M - p) / d
              why: That leaves out the payload, which is on board both before and after the burn.
            - value: (U + O) / (d + p)
              why: That puts only the propellant on top, instead of the whole starting mass.
            - value: M / (M - U)
              why: That burns only the fuel. The oxidizer leaves through the nozzle too.
        verify: near((U + O + d + p) * (1 - 1 / answer), U + O)
        steps:
          - title: Add up everything at ignition
            text: |
              The engine has to push all four parts.
              $$m_0 = @{U} + @{O} + @{d} + @{p} = @{M}\ \text{t}$$
          - title: Keep what does not leave as exhaust
            text: |
              Fuel and oxidizer are both propellant, so $m_f = @{d} + @{p} = @{d + p}$ t.
          - title: Compare the two
            text: |
              The tonnes cancel, leaving a pure number.
              $$R = \frac{@{M}}{@{d + p}} = @{fix(M / (d + p), 2)}$$
        takeaway: The payload and the dry mass count in both the starting and the final mass.
      - id: delta-v-of-a-tug
        title: What a space tug can do
        skill: 2
        variants:
          - {M: 5000, p: 3000, s: 320}
          - {M: 8000, p: 6000, s: 450}
          - {M: 1200, p: 400, s: 230}
        let:
          v: 9.81 * s
          R: M / (M - p)
        prompt: |
          A space tug has a total mass of @{M} kg, of which @{p} kg is propellant. Its specific impulse is @{s} s. What is its ideal delta-v? Use $g_0 = 9.81$ m/s².
        number:
          answer: v * log(R)
          significant: 3
          unit: m/s
          slips:
            - value: v * log(M / p)
              why: That divides by the propellant's mass. The ratio needs the mass that is left.
            - value: v * log10(R)
              why: That uses the base-10 logarithm, but the rocket equation has the natural one.
            - value: s * log(R)
              why: That multiplies by the specific impulse in seconds, without turning it into a speed.
        verify: near(answer, integrate(f(u) = 9.81 * s / (M - u), 0, p))
        steps:
          - title: Compare the full tug with the empty one
            text: |
              It ends at $@{M} - @{p} = @{M - p}$ kg, so
              $$R = \frac{@{M}}{@{M - p}} = @{R}$$
          - title: Turn the specific impulse into a speed
            text: |
              The logarithm has no unit, so the m/s must come from here.
              $$v_e = @{s} \times 9.81 = @{v}\ \text{m/s}$$
          - title: Put both into the rocket equation
            text: |
              $$\Delta v = @{v}\ln(@{R}) \approx @{sig(v * log(R), 3)}\ \text{m/s}$$
              This is @{R > 2.72 ? "more" : "less"} than $v_e$, as the mass ratio is @{R > 2.72 ? "above" : "below"} 2.72.
        takeaway: Delta-v is the exhaust velocity times the natural logarithm of full mass over empty mass.
      - id: fractions-and-ratios
        title: Propellant fractions as mass ratios
        skill: 1
        prompt: |
          Each rocket burns all of its propellant. Match its description to its mass ratio, $m_0/m_f$.
        match:
          - left: 75% of the starting mass is propellant
            right: '4'
            why: A quarter of the starting mass remains.
          - left: The propellant is 4 times the final mass
            right: '5'
            why: It starts with those four parts plus the one that remains.
          - left: 90% of the starting mass is propellant
            right: '10'
            why: A tenth of the starting mass remains.
          - left: It starts as 4% dry mass and 1% payload
            right: '20'
            why: Both stay on board, and 5% is a twentieth.
        verify: near(1 - [1 / 4, 1 / 5, 1 / 10, 1 / 20], [0.75, 0.8, 0.9, 0.95])
        steps:
          - title: Find the share that remains in each case
            text: |
              Burning 75% leaves 25%, and burning 90% leaves 10%. Four parts burned out of five leaves 20%. Dry mass and payload together leave 5%.
          - title: Turn each share upside down
            text: |
              The share left is $m_f/m_0$, so 25%, 20%, 10% and 5% mean ratios of 4, 5, 10 and 20.
          - title: Notice how the ratio climbs
            text: |
              Going from 90% to 95% propellant halves what is left, so it doubles the mass ratio.
        takeaway: The mass ratio is one over the share that is not propellant.
      - id: second-half-of-the-tank
        title: The second half of the tank
        skill: 2
        kind: chain
        variants:
          - {M: 50, n: 10, v: 3.0}
          - {M: 90, n: 10, v: 3.4}
          - {M: 28, n: 8, v: 4.4}
        let:
          h: (M + n) / 2
        prompt: |
          A stage in deep space burns from @{M} t down to @{n} t, with an effective exhaust velocity of @{v} km/s. How much delta-v comes from the **second half** of its propellant?
        choice:
          show: '@{fix(it, 2)} km/s'
          right: {value: v * log(h / n)}
          wrong:
            - value: v * log(M / n) / 2
              why: That shares the delta-v equally, but the second half pushes a lighter rocket.
            - value: v * log(M / h)
              why: That is what the first half gives, while the stage is still heavy.
            - value: v * log(M / 2 / n)
              why: That starts from half of the total mass, instead of with half of the propellant gone.
        verify: near(answer, integrate(f(u) = v * (M - n) / (M - (M - n) * u), 0.5, 1))
        steps:
          - title: Find the mass at the halfway point
            text: |
              There is @{M - n} t of propellant. With half of it gone, the stage has $@{M} - @{(M - n) / 2} = @{h}$ t.
          - title: Treat the rest as a burn of its own
            text: |
              The rocket equation works between any two masses.
              $$@{v}\ln\left(\frac{@{h}}{@{n}}\right) \approx @{fix(v * log(h / n), 2)}\ \text{km/s}$$
          - title: Compare with the first half
            text: |
              Going from @{M} t to @{h} t gave only @{fix(v * log(M / h), 2)} km/s, because that half had to push the other half too.
        takeaway: The last of the propellant gives the most delta-v, because it has the least mass to push.
      - id: delta-v-from-accelerometer
        title: Delta-v from two accelerometer readings
        skill: 2
        kind: chain
        variants:
          - {a: 8, b: 28, v: 3.4}
          - {a: 5, b: 12, v: 4.4}
          - {a: 6, b: 33, v: 2.9}
        prompt: |
          Far from any planet, a stage fires in a straight line at constant thrust. Its acceleration is @{a} m/s² at ignition and @{b} m/s² just before cutoff. The effective exhaust velocity is @{v} km/s. How much speed does it gain?
        number:
          answer: v * log(b / a)
          decimals: 2
          unit: km/s
          slips:
            - value: v * (1 - a / b)
              why: That keeps the starting acceleration for the whole burn, as if the stage never got lighter.
            - value: v * b / a
              why: That multiplies by the mass ratio itself, instead of by its logarithm.
        verify: 'k = a / (1000 * v); stop = (1 - a / b) / k; near(1000 * answer, integrate(f(t) = a / (1 - k * t), 0, stop))'
        steps:
          - title: Ask why the acceleration changed
            text: |
              The thrust is the same at both moments, so only the mass can be responsible.
              $$m_0 \times @{a} = m_f \times @{b}$$
          - title: Extract the mass ratio
            text: |
              We never learn either mass, but we do not need to.
              $$\frac{m_0}{m_f} = \frac{@{b}}{@{a}} = @{b / a}$$
          - title: Turn the ratio into a gain in speed
            text: |
              With no gravity or drag, the gain is the ideal delta-v.
              $$@{v}\ln(@{b / a}) \approx @{fix(v * log(b / a), 2)}\ \text{km/s}$$
        takeaway: At constant thrust in free space, acceleration grows by the same factor that the mass falls.
  - id: propellant-and-payload
    title: Propellant and Payload
    cards:
      - title: Running the equation backward
        text: |
          A mission usually fixes the delta-v. Undoing the logarithm gives the mass ratio that it demands.
          $$R = e^{\Delta v/v_e}$$
          If you know the final mass, multiply it by $R$ to get the starting mass. If you know the starting mass, divide. The propellant is the difference.

          Gaining 3 km/s with $v_e = 3$ km/s needs $R = 2.718$. A craft that ends at 100 kg must start at 272 kg, with 172 kg of propellant. Adding delta-v **multiplies** the ratio.
      - title: Payload sits on both sides
        text: |
          With full tanks of $m_p$, the starting mass is $m_f + m_p$. Setting that equal to $Rm_f$ gives the heaviest final mass that still reaches the target.
          $$m_f = \frac{m_p}{R - 1}$$
          Take away the dry mass, and the rest can be payload. A stage with 12 t of propellant that needs $R = 4$ can end at 4 t. If it is 1.5 t dry, it carries 2.5 t.

          If the dry mass alone is over the limit, the target is out of reach.
    problems:
      - id: propellant-from-arrival-mass
        title: Braking into orbit
        skill: 3
        variants:
          - {M: 2200, d: 1000, v: 2250}
          - {M: 3600, d: 1500, v: 3100}
          - {M: 1100, d: 860, v: 3050}
        let:
          R: exp(d / v)
        prompt: |
          A probe reaches a planet with a mass of @{M} kg, propellant included. It must make a @{d} m/s braking burn, with an effective exhaust velocity of @{v} m/s. How much propellant does it use?
        number:
          answer: M - M / R
          significant: 3
          unit: kg
          slips:
            - value: M * (R - 1)
              why: That treats @{M} kg as the mass after the burn, but it is the mass before.
            - value: M / R
              why: That is the mass that remains in orbit.
            - value: M * d / v
              why: That keeps the probe at its full mass, although it gets lighter as it burns.
        verify: answer < M and near(integrate(f(u) = v / (M - u), 0, answer), d)
        steps:
          - title: Find the mass ratio that the burn demands
            text: |
              Slowing down costs the same as speeding up.
              $$R = e^{@{d}/@{v}} \approx @{fix(R, 4)}$$
          - title: Find the mass afterward
            text: |
              We know the starting mass, so divide.
              $$m_f = \frac{@{M}}{@{fix(R, 4)}} \approx @{fix(M / R, 0)}\ \text{kg}$$
          - title: See how much has gone
            text: |
              Only propellant leaves the probe.
              $$@{M} - @{fix(M / R, 0)} \approx @{sig(M - M / R, 3)}\ \text{kg}$$
        takeaway: Check whether a given mass is from before or after the burn, and then divide or multiply by the ratio.
      - id: double-the-delta-v
        title: Twice the delta-v
        skill: 3
        kind: chain
        variants:
          - {n: 2, p: 6}
          - {n: 4, p: 6}
          - {n: 5, p: 4}
        let:
          R: 1 + p / n
        prompt: |
          A craft with a final mass of @{n} t needs @{p} t of propellant for a mission. How much would it need for **twice** the delta-v, with the same engine and final mass?
        choice:
          show: '@{fix(it, 1)} t'
          right: {value: n * (R^2 - 1)}
          wrong:
            - value: 2 * p
              why: That doubles the propellant, but the extra load must itself be accelerated.
            - value: n * R^2
              why: That is the new starting mass, which includes the craft.
            - value: n * (2 * R - 1)
              why: That doubles the mass ratio. Doubling its logarithm means squaring it.
        verify: near(integrate(f(u) = 1 / u, n, n + answer), 2 * integrate(h(u) = 1 / u, n, n + p))
        steps:
          - title: Find the original mass ratio
            text: |
              The craft starts with its propellant on board.
              $$R = \frac{@{n} + @{p}}{@{n}} = @{R}$$
          - title: Do the same mission twice in a row
            text: |
              Each time divides the mass by @{R}, so the whole trip needs $@{R}^2 = @{R^2}$.
          - title: Find the new load
            text: |
              The craft must start at @{R^2} times its final mass.
              $$@{R^2} \times @{n} - @{n} = @{fix(n * (R^2 - 1), 1)}\ \text{t}$$
        takeaway: Doubling the delta-v squares the mass ratio.
      - id: payload-of-a-full-stage
        title: The heaviest probe for a stage
        skill: 4
        variants:
          - {p: 21, n: 2.3, v: 4.4, d: 6.0}
          - {p: 14, n: 1.5, v: 3.2, d: 3.9}
          - {p: 27, n: 3.5, v: 4.5, d: 4.2}
        let:
          R: exp(d / v)
          M: p / (R - 1)
        prompt: |
          A stage has a dry mass of @{n} t, holds @{p} t of propellant, and has an effective exhaust velocity of @{v} km/s. What is the largest payload to which it can give @{d} km/s?
        number:
          answer: M - n
          significant: 3
          unit: t
          slips:
            - value: M
              why: That is the whole final mass, and the empty stage takes up part of it.
            - value: (p + n) / R - n
              why: That leaves the payload out of the starting mass.
        verify: near(v * log((p + n + answer) / (n + answer)), d)
        steps:
          - title: Turn the target into a mass ratio
            text: |
              Any more payload would pull the ratio below this value.
              $$R = e^{@{d}/@{v}} \approx @{fix(R, 3)}$$
          - title: Solve for the final mass
            text: |
              The stage starts @{p} t heavier than it ends, so $m_f + @{p} = Rm_f$.
              $$m_f = \frac{@{p}}{@{fix(R, 3)} - 1} \approx @{fix(M, 2)}\ \text{t}$$
          - title: Take out the empty stage
            text: |
              What remains of that allowance is payload.
              $$@{fix(M, 2)} - @{n} \approx @{sig(M - n, 3)}\ \text{t}$$
        takeaway: A propellant load and a delta-v fix the final mass, which the stage and its payload must share.
      - id: payload-under-a-launch-limit
        title: Cargo on a lander of fixed total mass
        skill: 4
        kind: chain
        variants:
          - {M: 4000, d: 2500, v: 3100, k: 15, n: 600}
          - {M: 15000, d: 2000, v: 3050, k: 12, n: 2200}
          - {M: 9000, d: 2800, v: 4300, k: 20, n: 1400}
        let:
          f: M / exp(d / v)
          p: M - f
        prompt: |
          A lander may have a total mass of @{commas(M)} kg. It needs @{d} m/s, with an effective exhaust velocity of @{v} m/s. Its frame and engine take @{n} kg, and its tanks add @{k}% of the propellant's mass. How much cargo can it carry?
        number:
          answer: f - n - k * p / 100
          significant: 3
          unit: kg
          slips:
            - value: f - n
              why: That leaves no mass for the tanks.
            - value: f - n - k * M / 100
              why: That takes @{k}% of the whole lander, but the tanks scale with the propellant alone.
        verify: 'fuel = (M - n - answer) / (1 + k / 100); near(v * log(M / (M - fuel)), d)'
        steps:
          - title: Find the mass that touches down
            text: |
              The starting mass is fixed, so the delta-v decides how much of it is left.
              $$m_f = \frac{@{commas(M)}}{e^{@{d}/@{v}}} \approx @{fix(f, 1)}\ \text{kg}$$
          - title: Size the tanks
            text: |
              The other @{fix(p, 1)} kg is propellant, and it needs tanks of
              $$@{k / 100} \times @{fix(p, 1)} \approx @{fix(k * p / 100, 1)}\ \text{kg}$$
          - title: See what is left for cargo
            text: |
              The frame, engine and tanks all land too.
              $$@{fix(f, 1)} - @{n} - @{fix(k * p / 100, 1)} \approx @{sig(f - n - k * p / 100, 3)}\ \text{kg}$$
        takeaway: Propellant costs payload twice, once for its own mass and again for the tanks that hold it.
      - id: tanks-that-grow
        title: Tanks that grow with the load
        skill: 3
        kind: chain
        variants:
          - {n: 2, k: 0.1, d: 4.5, v: 3.2}
          - {n: 5, k: 0.12, d: 6.5, v: 4.4}
          - {n: 3, k: 0.08, d: 3.6, v: 3.0}
        let:
          R: exp(d / v)
          A: n * (R - 1)
          B: k * (R - 1)
        prompt: |
          A probe and its engine total @{n} t, without tanks. Each tonne of propellant needs @{k} t of tank, which stays attached. The effective exhaust velocity is @{v} km/s. How much propellant gives a delta-v of @{d} km/s?
        number:
          answer: A / (1 - B)
          significant: 3
          unit: t
          slips:
            - value: A
              why: That would be enough only if the tanks had no mass.
            - value: A * (1 + B)
              why: That adds propellant to push the first set of tanks, but the addition needs more tank in turn.
        verify: near(v * log((n + answer * (1 + k)) / (n + k * answer)), d)
        steps:
          - title: Find the propellant for each tonne of final mass
            text: |
              Since $m_p = (R - 1)m_f$, each tonne that is left at the end needs
              $$e^{@{d}/@{v}} - 1 \approx @{fix(R - 1, 3)}\ \text{t}$$
          - title: Let the final mass depend on the load
            text: |
              With its tanks, the probe ends at $@{n} + @{k}m_p$. Multiplying by @{fix(R - 1, 3)} gives
              $$m_p = @{fix(A, 3)} + @{fix(B, 4)}m_p$$
          - title: Gather the unknown on one side
            text: |
              $$m_p = \frac{@{fix(A, 3)}}{1 - @{fix(B, 4)}} \approx @{sig(A / (1 - B), 3)}\ \text{t}$$
              At a high enough delta-v the bottom would reach zero, and no load would do.
        takeaway: When tank mass grows with the propellant, put the unknown in the final mass too and solve for it.
  - id: trades-and-burns
    title: Trade-Offs and Several Burns
    cards:
      - title: Two ways to gain delta-v
        text: |
          In $\Delta v = v_e\ln R$, the exhaust velocity stands outside the logarithm. Raising the specific impulse by 1% always adds 1% to the delta-v.

          Mass acts only through the logarithm. Cutting dry mass lowers both $m_0$ and $m_f$, so work out the new ratio. It helps little if most of the final mass is payload.

          A rocket that burns from 10 t to 2 t has $\ln R = 1.609$. Saving 0.1 t makes that $\ln(9.9/1.9) \approx 1.651$, which is worth as much as a 2.6% better engine.
      - title: Delta-v adds, and ratios multiply
        text: |
          Each burn starts with the mass that the last one left. If the engine is the same and nothing is dropped, add the sizes of the burns, whatever their directions, and use the equation once.
          $$m_f = m_0\,e^{-(\Delta v_1 + \Delta v_2)/v_e}$$
          Two burns that each leave 90% of the mass together leave 81%.

          If cargo is released or picked up between burns, take the burns one at a time and change the mass in between. When only the final mass is known, work backward from it.
    problems:
      - id: left-after-three-burns
        title: The tank after three burns
        skill: 6
        variants:
          - {M: 2000, p: 900, a: 400, b: 700, c: 150, v: 3000}
          - {M: 3500, p: 1800, a: 900, b: 600, c: 250, v: 3100}
          - {M: 800, p: 300, a: 120, b: 450, c: 80, v: 2200}
        let:
          d: a + b + c
          f: M * exp(-d / v)
        prompt: |
          A craft's mass of @{M} kg includes @{p} kg of propellant. It burns @{a} m/s forward, @{b} m/s backward and @{c} m/s sideways, on three different days. Its effective exhaust velocity is @{v} m/s. How much propellant is left?
        number:
          answer: f - (M - p)
          significant: 3
          unit: kg
          slips:
            - value: M - f
              why: That is the propellant used, not what remains.
            - value: M * exp(-hypot(a - b, c) / v) - (M - p)
              why: That lets opposite burns cancel, but every burn uses propellant.
            - value: p - M * (3 - exp(-a / v) - exp(-b / v) - exp(-c / v))
              why: That starts every burn at @{M} kg, although the later ones push a lighter craft.
        verify: near((M - p + answer) * exp(c / v) * exp(b / v) * exp(a / v), M)
        steps:
          - title: Total the work asked of the engine
            text: |
              The engine uses propellant whichever way it points.
              $$@{a} + @{b} + @{c} = @{d}\ \text{m/s}$$
          - title: Find the mass after all three
            text: |
              Nothing else leaves the craft, so they act as one long burn.
              $$@{M}\,e^{-@{d}/@{v}} \approx @{fix(f, 1)}\ \text{kg}$$
          - title: Separate the propellant from the craft
            text: |
              With empty tanks it would have @{M - p} kg.
              $$@{fix(f, 1)} - @{M - p} \approx @{sig(f - M + p, 3)}\ \text{kg}$$
        takeaway: Separate burns add by their sizes, even when their directions cancel.
      - id: rank-four-upgrades
        title: Four upgrades to one stage
        skill: 5
        kind: chain
        prompt: |
          A stage has 40 t of propellant, 2 t of dry mass and 8 t of payload. Its effective exhaust velocity is 3000 m/s. Each change is made alone, with all else fixed. Order them by the delta-v gained, **most** first.
        order:
          - text: 10% more specific impulse
            why: It multiplies the whole delta-v by 1.1, adding 483 m/s.
          - text: 10% more propellant
            why: The ratio rises from 5 to 5.4, adding 231 m/s.
          - text: 10% less payload
            why: Losing 0.8 t raises the ratio to 5.348, adding 202 m/s.
          - text: 10% less dry mass
            why: That is only 0.2 t, which adds 48 m/s.
        verify: 'D(v, p, n) = v * log(1 + p / n); near([D(3300, 40, 10), D(3000, 44, 10), D(3000, 40, 9.2), D(3000, 40, 9.8)] - D(3000, 40, 10), [483, 231, 202, 48.5], 0.005)'
        steps:
          - title: Find the starting performance
            text: |
              The stage burns from 50 t to 10 t.
              $$3000\ln(5) \approx 4828\ \text{m/s}$$
          - title: Rework the ratio for each change of mass
            text: |
              | Change | Ratio | $\Delta v$ (m/s) |
              |---|---|---|
              | Propellant | 54/10 | 5059 |
              | Payload | 49.2/9.2 | 5030 |
              | Dry mass | 49.8/9.8 | 4877 |
          - title: Compare with the better engine
            text: |
              It keeps the ratio at 5, and gives $3300\ln(5) \approx 5311$ m/s. That beats all three, because its 10% is not shrunk by a logarithm.
        takeaway: A small percentage gain in specific impulse is worth more delta-v than the same percentage change in any one mass.
      - id: engine-worth-a-diet
        title: An engine to match a lighter stage
        skill: 5
        kind: chain
        variants:
          - {M: 30, n: 6, c: 0.8, s: 340}
          - {M: 24, n: 4, c: 0.5, s: 440}
          - {M: 12, n: 3, c: 0.6, s: 310}
        let:
          A: log(M / n)
          B: log((M - c) / (n - c))
        prompt: |
          A stage burns from @{M} t to @{n} t with a specific impulse of @{s} s. One team would remove @{c} t of dry mass, keeping the same propellant. Another would only improve the engine. What specific impulse gives the same delta-v as the lighter stage?
        number:
          answer: s * B / A
          significant: 3
          unit: s
          slips:
            - value: s * log(M / (n - c)) / A
              why: That removes the dry mass only at the end. The stage is lighter at ignition too.
            - value: s * (M - c) / (n - c) * n / M
              why: That scales by the mass ratios, but delta-v follows their logarithms.
        verify: near(integrate(f(u) = answer / u, n, M), integrate(h(u) = s / (u - c), n, M))
        steps:
          - title: Find the lighter stage's logarithm
            text: |
              Both of its masses fall by @{c} t.
              $$\ln\left(\frac{@{M - c}}{@{n - c}}\right) \approx @{fix(B, 4)}$$
          - title: Find the one that the new engine must work with
            text: |
              Its masses are unchanged, and $\ln(@{M / n}) \approx @{fix(A, 4)}$.
          - title: Make the two delta-vs equal
            text: |
              Each is $g_0I_{sp}$ times its logarithm, and $g_0$ cancels.
              $$I_{sp} = @{s} \times \frac{@{fix(B, 4)}}{@{fix(A, 4)}} \approx @{sig(s * B / A, 3)}\ \text{s}$$
        takeaway: To compare a mass saving with an engine upgrade, compare the factors by which each multiplies the delta-v.
      - id: heavier-but-better-engine
        title: How heavy a better engine may be
        skill: 5
        kind: chain
        variants:
          - {p: 300, n: 200, a: 220, b: 310}
          - {p: 900, n: 450, a: 310, b: 360}
          - {p: 120, n: 240, a: 225, b: 300}
        let:
          R: 1 + p / n
          L: a / b * log(R)
          f: p / (exp(L) - 1)
        prompt: |
          A probe carries @{p} kg of propellant and has a mass of @{n} kg without it. A new engine would raise its specific impulse from @{a} s to @{b} s, but is heavier. With the same mass of propellant, how much **extra** dry mass would cancel the gain in delta-v?
        number:
          answer: f - n
          significant: 3
          unit: kg
          slips:
            - value: f
              why: That is the whole new final mass, and the probe already had @{n} kg of it.
            - value: n * (b / a - 1)
              why: That lets the final mass grow in step with the specific impulse, which ignores the logarithm.
        verify: near(b * log(1 + p / (n + answer)), a * log(1 + p / n))
        steps:
          - title: Write the break-even condition
            text: |
              The old mass ratio is $@{p + n}/@{n} = @{R}$. For equal delta-v, the new ratio $R$ must satisfy
              $$\ln R = \frac{@{a}}{@{b}}\ln(@{R}) \approx @{fix(L, 4)}$$
          - title: Find the final mass with that ratio
            text: |
              So $R \approx @{fix(exp(L), 4)}$. The propellant is still @{p} kg, and it equals $(R - 1)m_f$.
              $$m_f = \frac{@{p}}{@{fix(exp(L) - 1, 4)}} \approx @{fix(f, 1)}\ \text{kg}$$
          - title: Compare with the old final mass
            text: |
              $$@{fix(f, 1)} - @{n} \approx @{sig(f - n, 3)}\ \text{kg}$$
              If the engine adds less than this, it is worth fitting.
        takeaway: A more efficient engine helps only if its extra mass does not spoil the mass ratio by more.
      - id: deliver-and-return
        title: A tug that has to come home
        skill: 6
        kind: chain
        variants:
          - {n: 2, c: 5, d: 2.0, v: 4.4}
          - {n: 3, c: 8, d: 3.9, v: 4.5}
          - {n: 1.5, c: 4, d: 1.2, v: 3.1}
        let:
          R: exp(d / v)
          M: (n * R + c) * R
        prompt: |
          A tug with a dry mass of @{n} t takes @{c} t of cargo to a higher orbit, leaves it there, and returns with its tanks just empty. Each direction takes @{d} km/s, and the effective exhaust velocity is @{v} km/s. How much propellant must it start with?
        number:
          answer: M - n - c
          significant: 3
          unit: t
          slips:
            - value: (n + c) * (R^2 - 1)
              why: That hauls the cargo home again.
            - value: (2 * n + c) * (R - 1)
              why: That treats the legs separately, but the propellant for the return must be carried out too.
        verify: near(((n + c + answer) * exp(-d / v) - c) * exp(-d / v), n)
        steps:
          - title: Start from the end, where the mass is known
            text: |
              Each leg needs a mass ratio of $e^{@{d}/@{v}} \approx @{fix(R, 4)}$. To get home at @{n} t, the tug must begin its return at
              $$@{n} \times @{fix(R, 4)} \approx @{fix(n * R, 3)}\ \text{t}$$
          - title: Put the cargo back on
            text: |
              Just before the release, the mass was @{c} t more, or @{fix(n * R + c, 3)} t. That is the final mass of the outward leg.
          - title: Undo the outward leg
            text: |
              It has the same mass ratio.
              $$@{fix(n * R + c, 3)} \times @{fix(R, 4)} \approx @{fix(M, 2)}\ \text{t}$$
          - title: Remove what is not propellant
            text: |
              The starting mass includes both the tug and its cargo.
              $$@{fix(M, 2)} - @{n} - @{c} \approx @{sig(M - n - c, 3)}\ \text{t}$$
        takeaway: Propellant for a later burn is payload for every earlier one, so plan a mission backward.
