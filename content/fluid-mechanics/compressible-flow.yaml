skills:
  - Find the speed of sound and the Mach number
  - Relate static and stagnation conditions in isentropic flow
  - Predict what a change of area does below and above Mach 1
  - Decide whether a nozzle is choked, and find its flow
  - Find the changes across a normal shock
  - Tell a supersonic nozzle's regime from its back pressure
lessons:
  - id: sound-and-stagnation
    title: Sound and Stagnation
    cards:
      - title: The speed of small disturbances
        text: |
          In an ideal gas, sound travels at $c = \sqrt{kRT}$, where $T$ is the local absolute temperature. Air has the specific heat ratio $k = 1.4$, and $R = 287$ J/(kg·K). At 288 K, this gives 340 m/s.

          The **Mach number** is $M = V/c$. A supersonic body outruns its own sound, which stays inside a cone behind it. The cone's half-angle $\alpha$ has $\sin\alpha = 1/M$, so at Mach 2 it is 30°.
        figures:
          - alt: Circles of sound, sent out earlier by a moving point, grow inside a cone whose tip is at the point.
            diagram: |
              height 140
              circle -4,0 2 blue thin
              circle -2,0 1 blue thin
              line 5.2<150 0,0 5.2<210 orange
              point 0,0
              arrow 0.2,0 1.8,0 "V" white
      - title: Bringing a gas to rest
        text: |
          A gas that stops without exchanging heat or work warms to its **stagnation temperature**, $T_0 = T + V^2/(2c_p)$. If it stops without losses, or **isentropically**, it also reaches its **stagnation pressure**. For air,
          $$\frac{T_0}{T} = 1 + 0.2M^2$$
          $$\frac{p_0}{p} = \left(\frac{T_0}{T}\right)^{3.5}$$
          The 0.2 is $(k - 1)/2$, and the 3.5 is $k/(k - 1)$. Use absolute values. At Mach 0.5, the ratios are 1.05 and 1.186.

          In isentropic flow from a large tank, $T_0$ and $p_0$ keep the tank's values everywhere.
    problems:
      - id: mach-at-altitude
        title: The Mach number of an airliner
        skill: 1
        variants:
          - {K: 900, C: -50}
          - {K: 756, C: -35}
          - {K: 828, C: -56}
        let:
          c: sqrt(401.8 * (C + 273))
        prompt: |
          An airliner flies at @{K} km/h through air at $@{C}$ °C. Find its Mach number, with $k = 1.4$ and $R = 287$ J/(kg·K).
        number:
          answer: K / 3.6 / c
          significant: 3
          slips:
            - value: K / 3.6 / 340
              why: That uses the speed of sound near the ground. Sound is slower in cold air.
            - value: K / 3.6 / c * sqrt(1.4)
              why: That leaves $k$ out of the speed of sound.
        verify: near((K / 3.6 / answer)^2, slope(p(r) = 287 * (C + 273.15) * r^1.4, 1), 2e-3)
        steps:
          - title: Put the data in absolute SI units
            text: |
              The air is at @{C + 273} K, and the speed is $@{K}/3.6 = @{K / 3.6}$ m/s.
          - title: Find the local speed of sound
            text: |
              It depends on the temperature alone, so the low pressure does not matter.
              $$\sqrt{1.4 \times 287 \times @{C + 273}} \approx @{sig(c, 4)}\ \text{m/s}$$
          - title: Compare the aircraft with it
            text: |
              The flight is subsonic, but far from incompressible.
              $$M = \frac{@{K / 3.6}}{@{sig(c, 4)}} \approx @{sig(K / 3.6 / c, 3)}$$
        takeaway: The same speed is a higher Mach number in colder air.
      - id: nose-temperature
        title: The temperature at a fast jet's nose
        skill: 2
        variants:
          - {M: 2, C: -53}
          - {M: 2.5, C: -57}
          - {M: 1.5, C: -33}
        let:
          T: C + 273
          r: 1 + 0.2 * M^2
        prompt: |
          A jet flies at Mach @{M} through air ($k = 1.4$) at $@{C}$ °C. How hot is the air that comes to rest against its nose?
        choice:
          show: '@{fix(it, 0)} °C'
          right: {value: T * r - 273}
          wrong:
            - value: T * r
              why: That is the value in kelvins, not converted back.
            - value: T * (1 + 0.2 * M) - 273
              why: That does not square the Mach number, though kinetic energy goes as the square of speed.
            - value: T * (1 + 0.4 * M^2) - 273
              why: That uses $k - 1$ without halving it.
        verify: near(1004.5 * (answer - C), M^2 * 1.4 * 287 * (C + 273) / 2)
        steps:
          - title: Find the factor by which stopping heats the air
            text: |
              Its kinetic energy becomes enthalpy. This holds even through the shock ahead of the nose.
              $$1 + 0.2 \times @{M}^2 = @{r}$$
          - title: Apply it to the absolute temperature
            text: |
              The surrounding air is at @{T} K.
              $$T_0 = @{r} \times @{T} = @{T * r}\ \text{K}$$
          - title: Return to Celsius
            text: |
              Subtracting 273 gives @{T * r - 273} °C, although the air around the jet is far below freezing.
        takeaway: Stagnation temperature follows from energy alone, so it holds with or without losses.
      - id: boom-delay
        title: Waiting for a sonic boom
        skill: 1
        kind: chain
        variants:
          - {M: 1.5, H: 3000, T: 275}
          - {M: 2.2, H: 8000, T: 260}
          - {M: 1.3, H: 5000, T: 270}
        let:
          c: sqrt(401.8 * T)
          X: H * sqrt(M^2 - 1)
        prompt: |
          A jet flies level at Mach @{M}, @{H} m above you. How long after it passes overhead do you first hear it? Treat the air as still and uniform at @{T} K, with $k = 1.4$ and $R = 287$ J/(kg·K).
        figures:
          - alt: A jet has passed over an observer. The edge of its cone of sound slopes back from the jet and just reaches the observer.
            diagram: |
              height 130
              ground -1,0 7,0
              line 0,3.2 5,3.2 gray dashed
              line 0,0 5,3.2 orange
              angle 0,3.2 5,3.2 0,0 "α"
              point 5,3.2 "jet" above
              arrow 5.2,3.2 6.8,3.2 blue
              point 0,0
              dim 0,0 0,3.2 "@{H} m" left
        number:
          answer: X / (M * c)
          significant: 3
          unit: s
          slips:
            - value: H / c
              why: That times the sound made directly overhead. Sound made earlier reaches you sooner.
            - value: X / c
              why: That moves the cone along the ground at the speed of sound, but it keeps pace with the jet.
        verify: s = sqrt(1.4 * 287 * T); f(t) = t + hypot(H, M * s * t) / s; near(answer, f(argmin(f, -60, 0)), 1e-5)
        steps:
          - title: Find the angle of the cone
            text: |
              You hear nothing until it sweeps over you. Its half-angle has a sine of $1/@{M}$, so it is @{fix(asind(1 / M), 2)}°.
          - title: Find how far the jet has gone by then
            text: |
              The height is the side opposite that angle.
              $$\frac{@{H}}{\tan(@{fix(asind(1 / M), 2)}^\circ)} \approx @{sig(X, 4)}\ \text{m}$$
          - title: Divide by the speed of the jet
            text: |
              Sound travels at $\sqrt{kRT} \approx @{sig(c, 4)}$ m/s, and the jet is @{M} times as fast.
              $$t = \frac{@{sig(X, 4)}}{@{M} \times @{sig(c, 4)}} \approx @{sig(X / (M * c), 3)}\ \text{s}$$
        takeaway: A supersonic body is heard only when its Mach cone arrives.
      - id: fast-pitot
        title: A pitot tube at high speed
        skill: 2
        kind: chain
        variants:
          - {p: 30, d: 15}
          - {p: 50, d: 18}
          - {p: 24, d: 15}
        let:
          r: (p + d) / p
          t: r^(2 / 7)
        prompt: |
          On a subsonic aircraft, the static pressure is @{p} kPa absolute. The pitot tube reads @{d} kPa **above** this. Find the Mach number, for air with $k = 1.4$.
        number:
          answer: sqrt(5 * (t - 1))
          significant: 3
          slips:
            - value: sqrt(2 * d / (1.4 * p))
              why: That uses Bernoulli's equation, which ignores the compression of the air as it stops.
            - value: 5 * (t - 1)
              why: That is the square of the Mach number.
        verify: near(1.4 * answer^2 / 2, integrate(f(s) = s^(-1 / 1.4), 1, 1 + d / p))
        steps:
          - title: Form the ratio of absolute pressures
            text: |
              The pitot tube feels the stagnation pressure.
              $$\frac{p_0}{p} = \frac{@{p} + @{d}}{@{p}} = @{r}$$
          - title: Convert it to a temperature ratio
            text: |
              Subsonic air stops isentropically, so undo the power 3.5.
              $$@{r}^{1/3.5} \approx @{fix(t, 4)}$$
          - title: Solve for the Mach number
            text: |
              That ratio equals $1 + 0.2M^2$.
              $$M = \sqrt{\frac{@{fix(t - 1, 4)}}{0.2}} \approx @{sig(sqrt(5 * (t - 1)), 3)}$$
        takeaway: Two pressures give the Mach number with no need for a temperature.
      - id: speed-from-tank
        title: Air expanding from a tank
        skill: 2
        kind: chain
        variants:
          - {P: 500, T: 400, p: 100}
          - {P: 300, T: 300, p: 180}
          - {P: 800, T: 500, p: 80}
        let:
          t: T * (p / P)^(2 / 7)
          V: sqrt(2009 * (T - t))
        prompt: |
          Air flows isentropically from a large tank at @{P} kPa and @{T} K. How fast is it moving where its pressure has fallen to @{p} kPa? Both pressures are absolute. Use $k = 1.4$ and $R = 287$ J/(kg·K).
        number:
          answer: V
          significant: 3
          unit: m/s
          slips:
            - value: V * sqrt(T / t)
              why: That multiplies the Mach number by the speed of sound in the tank, but the moving air is colder.
            - value: sqrt(574 * T * (1 - p / P))
              why: That keeps the tank's density all the way, as if the air were a liquid.
        verify: near(answer^2 / 2, integrate(f(s) = 287 * T / P * (P / s)^(1 / 1.4), p, P))
        steps:
          - title: Find how far the air has cooled
            text: |
              The tank holds the stagnation state, and temperature follows pressure to the power 1/3.5.
              $$@{T} \times @{p / P}^{1/3.5} \approx @{fix(t, 2)}\ \text{K}$$
          - title: Find the enthalpy released by each degree
            text: |
              For an ideal gas, $c_p = kR/(k - 1)$. In J/(kg·K),
              $$c_p = 3.5 \times 287 = 1004.5$$
          - title: Turn the lost enthalpy into speed
            text: |
              The drop of @{fix(T - t, 2)} K supplies $V^2/2$.
              $$\sqrt{2009 \times @{fix(T - t, 2)}} \approx @{sig(V, 3)}\ \text{m/s}$$
        takeaway: An expanding gas pays for its speed with its temperature.
  - id: nozzles-and-choking
    title: Nozzles and Choking
    cards:
      - title: The rules reverse at Mach 1
        text: |
          In isentropic duct flow, $\rho AV$ is constant, and a gain in speed always lowers the pressure and density. For small changes, $d\rho/\rho = -M^2\,dV/V$, and so
          $$\frac{dA}{A} = (M^2 - 1)\,\frac{dV}{V}$$
          Subsonic gas speeds up as a duct narrows. Supersonic gas thins so quickly that it speeds up as the duct **widens**. Mach 1 can occur only at a throat, whose area is then called $A^*$. For air,
          $$\frac{A}{A^*} = \frac{1}{M}\left(\frac{1 + 0.2M^2}{1.2}\right)^3$$
        figures:
          - alt: The area needed for a given flow falls to a minimum at Mach 1, and then rises again.
            plot: |
              x 0..3 "M" step=1
              y 0..4 "A/A*" step=1
              axes height=120
              fn ((1 + 0.2*x^2)/1.2)^3/x on=0.1..3 blue
              point 1,1
      - title: A nozzle that can pass no more
        text: |
          A subsonic jet leaves at the surrounding **back pressure**. But a converging nozzle cannot exceed Mach 1, where air has
          $$p^* = 0.528\,p_0, \quad T^* = T_0/1.2$$
          If the back pressure is lower than $p^*$, the nozzle is **choked**. Its exit stays at $p^*$, and its mass flow no longer depends on the back pressure.

          A tank at 400 kPa absolute chokes for any back pressure under 211 kPa. In either case, the mass flow is $\rho AV$ at the exit, with $\rho = p/(RT)$.
    problems:
      - id: four-ducts
        title: Four flows in tapering ducts
        skill: 3
        prompt: |
          Air flows isentropically along a duct whose area changes slightly. Match each case to what happens to its Mach number.
        match:
          - left: Mach 0.5, narrowing
            right: Rises toward 1
            why: Subsonic air speeds up to pass through a smaller area.
          - left: Mach 0.5, widening
            right: Falls away from 1
            why: This is an ordinary diffuser, which trades speed for pressure.
          - left: Mach 2, narrowing
            right: Falls toward 1
            why: Supersonic air fits a smaller area by slowing and becoming much denser.
          - left: Mach 2, widening
            right: Rises away from 1
            why: Its density falls faster than the area grows, so it must speed up.
        steps:
          - title: Find the sign that links area and speed
            text: |
              The factor $M^2 - 1$ is $-0.75$ at Mach 0.5, and 3 at Mach 2.
          - title: Treat the subsonic cases
            text: |
              A negative factor makes speed change opposite to area. Narrowing speeds the air up, and widening slows it.
          - title: Treat the supersonic cases
            text: |
              A positive factor makes them change together. Narrowing slows the air, and widening speeds it up.
        takeaway: Narrowing a duct always drives an isentropic flow toward Mach 1.
      - id: exit-pressure
        title: The pressure at a nozzle's mouth
        skill: 4
        variants:
          - {G: 200, b: 100}
          - {G: 350, b: 90}
          - {G: 500, b: 100}
        let:
          P: G + b
        prompt: |
          A large air tank ($k = 1.4$) at @{G} kPa **gauge** vents through a smooth converging nozzle to an atmosphere at @{b} kPa. What is the absolute pressure in the nozzle's exit plane?
        choice:
          show: '@{fix(it, 0)} kPa'
          right: {value: P / 1.2^3.5}
          wrong:
            - value: b
              why: Reaching that pressure would need supersonic flow, which a converging nozzle cannot make.
            - value: G / 1.2^3.5
              why: That applies the critical ratio to the gauge pressure.
            - value: P / 1.2
              why: That uses the critical ratio of temperatures, not of pressures.
        verify: near(answer, argmax(f(p) = (p / (G + b))^(2 / 1.4) - (p / (G + b))^(2.4 / 1.4), b, G + b), 1e-4)
        steps:
          - title: Find the stagnation pressure
            text: |
              Pressure ratios need absolute values, so $p_0 = @{G} + @{b} = @{P}$ kPa.
          - title: Find the pressure at which the air turns sonic
            text: |
              This is the lowest that a converging nozzle can reach.
              $$0.5283 \times @{P} \approx @{fix(P / 1.2^3.5, 0)}\ \text{kPa}$$
          - title: Compare it with the back pressure
            text: |
              The atmosphere is lower still, so the nozzle is choked. The air leaves at @{fix(P / 1.2^3.5, 0)} kPa, and finishes expanding outside.
        takeaway: A converging nozzle exits at the back pressure or the critical pressure, whichever is higher.
      - id: tunnel-throat
        title: The throat of a supersonic tunnel
        skill: 3
        kind: chain
        variants:
          - {M: 2, A: 400}
          - {M: 3, A: 900}
          - {M: 2.5, A: 250}
        let:
          t: 1 + 0.2 * M^2
          r: t / 1.2
        prompt: |
          A wind tunnel expands air ($k = 1.4$) isentropically from a tank to Mach @{M}, in a test section of area @{A} cm². What must the area of its throat be?
        figures:
          - alt: A duct narrows to a throat and then widens into a test section, where the flow is at Mach @{M}.
            diagram: |
              height 120
              curve 0,1.8 1.5,1 3,0.5 5,1 7,1.3 10,1.3 white thick
              curve 0,-1.8 1.5,-1 3,-0.5 5,-1 7,-1.3 10,-1.3 white thick
              line 3,-0.5 3,0.5 orange dashed
              text 3,-1.3 "throat"
              arrow 6.8,-0.3 9.6,-0.3 "Mach @{M}" blue mid above
        number:
          answer: A * M / r^3
          significant: 3
          unit: cm²
          slips:
            - value: A * M / r^2.5
              why: That takes the speed to be @{M} times the throat's, but the speed of sound has fallen too.
            - value: A * M / t^3
              why: That gives the throat the tank's temperature and density.
        verify: G(p) = sqrt(p^(2 / 1.4) - p^(2.4 / 1.4)); near(answer * G(argmax(G, 0.1, 0.9)), A * G((1 + 0.2 * M^2)^(-3.5)), 1e-5)
        steps:
          - title: Compare the temperatures at the two sections
            text: |
              The throat must be at Mach 1, where $T_0/T = 1.2$. So it is warmer than the test section by the factor
              $$\frac{1 + 0.2 \times @{M}^2}{1.2} \approx @{sig(r, 4)}$$
          - title: Compare the mass flow through each unit of area
            text: |
              Density goes as $T^{2.5}$, and speed as $M\sqrt{T}$. So $\rho V$ is larger at the throat by
              $$\frac{@{sig(r, 4)}^3}{@{M}} \approx @{sig(r^3 / M, 4)}$$
          - title: Size the throat for the same flow
            text: |
              Its area is smaller by that same factor.
              $$A^* = \frac{@{A}}{@{sig(r^3 / M, 4)}} \approx @{sig(A * M / r^3, 3)}\ \text{cm}^2$$
        takeaway: Once a nozzle runs supersonic, its area ratio alone sets the Mach number.
      - id: choked-rescaled
        title: Changing the conditions around a nozzle
        skill: 4
        kind: chain
        variants:
          - {m: 0.4, P: 300, Q: 600, T: 300, U: 400, b: 100, c: 250}
          - {m: 1.2, P: 500, Q: 400, T: 350, U: 300, b: 240, c: 100}
          - {m: 0.6, P: 400, Q: 1000, T: 290, U: 450, b: 150, c: 100}
        prompt: |
          A converging nozzle passes @{m} kg/s of air ($k = 1.4$) from a large tank. The conditions then change as shown, with absolute pressures. Find the new mass flow.

          | Quantity | Before | After |
          |---|---|---|
          | Tank (kPa) | @{P} | @{Q} |
          | Tank (K) | @{T} | @{U} |
          | Outside (kPa) | @{b} | @{c} |
        number:
          answer: m * Q / P * sqrt(T / U)
          significant: 3
          unit: kg/s
          slips:
            - value: m * Q / P * T / U
              why: That follows the density, but misses the change in the speed of sound.
            - value: m * sqrt((Q - c) / (P - b) * Q / P * T / U)
              why: That uses the pressure difference, as for a liquid. A choked nozzle cannot sense the outside pressure.
        verify: G(r) = sqrt(r^(2 / 1.4) - r^(2.4 / 1.4)); near(answer / m, Q / sqrt(U) * G(argmax(G, c / Q, 0.99)) / (P / sqrt(T) * G(argmax(G, b / P, 0.99))), 1e-5)
        steps:
          - title: Test both cases for choking
            text: |
              The outside pressure is @{fix(b / P, 2)} of the tank's before, and @{fix(c / Q, 2)} after. Both are below 0.528, so the exit is sonic each time.
          - title: Find what a choked flow depends on
            text: |
              The exit density goes as $p_0/T_0$, and the sonic speed as $\sqrt{T_0}$. So the mass flow goes as $p_0/\sqrt{T_0}$.
          - title: Scale the known flow
            text: |
              The outside pressure plays no further part. In kg/s,
              $$@{m} \times \frac{@{Q}}{@{P}} \times \sqrt{\frac{@{T}}{@{U}}} \approx @{sig(m * Q / P * sqrt(T / U), 3)}$$
        takeaway: A choked flow can still be changed from upstream, but not from downstream.
      - id: nozzle-mass-flow
        title: The mass flow into a receiver
        skill: 4
        kind: chain
        variants:
          - {P: 500, b: 400, T: 300, A: 10}
          - {P: 200, b: 150, T: 350, A: 20}
          - {P: 800, b: 680, T: 400, A: 5}
        let:
          t: T * (b / P)^(2 / 7)
          V: sqrt(2009 * (T - t))
          r: 1000 * b / (287 * t)
        prompt: |
          Air in a large tank at @{P} kPa and @{T} K flows isentropically through a converging nozzle of exit area @{A} cm², into a receiver at @{b} kPa. Both pressures are absolute. Find the mass flow, with $k = 1.4$ and $R = 287$ J/(kg·K).
        figures:
          - alt: A tank at @{P} kPa and @{T} K empties through a converging nozzle into a space at @{b} kPa.
            diagram: |
              height 120
              line 5.5,0.3 4.6,0.5 4,1 4,1.7 0,1.7 0,-1.7 4,-1.7 4,-1 4.6,-0.5 5.5,-0.3 white thick
              text 2,0 "@{P} kPa" "@{T} K"
              arrow 5.2,0 7.6,0 blue
              text 7.3,1 "@{b} kPa"
        number:
          answer: r * V * A / 10000
          significant: 3
          unit: kg/s
          slips:
            - value: 0.04042 * P * A / 10 / sqrt(T)
              why: That assumes the nozzle is choked, but the receiver's pressure is too high for that.
            - value: 1000 * P / (287 * T) * V * A / 10000
              why: That uses the density in the tank. The air has expanded by the exit.
        verify: d = 1000 * P / (287 * T); near((answer * 10000 / (A * d * (b / P)^(1 / 1.4)))^2 / 2, integrate(f(s) = 1000 / (d * (s / P)^(1 / 1.4)), b, P))
        steps:
          - title: Decide what sets the exit pressure
            text: |
              The ratio $@{b}/@{P} = @{b / P}$ is above 0.528. So the nozzle is not choked, and the jet leaves at @{b} kPa.
          - title: Find the exit temperature and speed
            text: |
              The expansion cools the air.
              $$@{T} \times @{b / P}^{1/3.5} \approx @{fix(t, 2)}\ \text{K}$$
              With $c_p = 3.5R$, the speed is $\sqrt{2c_p\,\Delta T}$.
              $$\sqrt{2009 \times @{fix(T - t, 2)}} \approx @{sig(V, 4)}\ \text{m/s}$$
          - title: Find the exit density
            text: |
              Use the exit's own pressure and temperature.
              $$\frac{@{1000 * b}}{287 \times @{fix(t, 2)}} \approx @{sig(r, 4)}\ \text{kg/m}^3$$
          - title: Combine them with the area
            text: |
              The mass flow is $\rho AV$. In kg/s,
              $$@{sig(r, 4)} \times @{A / 10000} \times @{sig(V, 4)} \approx @{sig(r * V * A / 10000, 3)}$$
        takeaway: It is the ratio of the pressures, not their difference, that decides whether a nozzle chokes.
  - id: shocks-and-back-pressure
    title: Shocks and Back Pressure
    cards:
      - title: A sudden return to subsonic flow
        text: |
          A **normal shock** abruptly slows a supersonic stream, and raises its pressure, density and temperature. For air arriving at the Mach number $M_1$,
          $$\frac{p_2}{p_1} = \frac{7M_1^2 - 1}{6}$$
          $$M_2^2 = \frac{M_1^2 + 5}{7M_1^2 - 1}$$
          At Mach 4, the pressure is multiplied by 18.5, and $M_2 \approx 0.435$.

          Mass and energy are conserved, so $\rho V$ and the stagnation temperature do not change. But entropy rises, so the stagnation **pressure** falls. The isentropic relations hold on each side, and never across the shock.
      - title: Lowering the back pressure
        text: |
          A converging-diverging nozzle has three landmark back pressures. At the highest, its throat just reaches Mach 1 and the rest is subsonic. Below that, a normal shock stands in the widening part, and it reaches the exit at the second landmark.

          Lower still, the whole widening part is supersonic. The third landmark is the **design** pressure, which that supersonic flow has at the exit. If the back pressure is above it, the jet is **overexpanded**, and oblique shocks compress it outside. If below, it is **underexpanded**, and expands further outside.
        figures:
          - alt: Pressure falls to the throat. It then either recovers smoothly, keeps falling to the design value, or falls and jumps up at a shock.
            plot: |
              x 0..10 "Distance" bare
              y 0..1.1 "p" bare
              axes height=140 nogrid legend
              curve 0,1 2,0.9 4,0.53 gray
              curve 4,0.53 6,0.82 10,0.94 "subsonic" green
              line 7,0.18 7,0.58 8,0.65 10,0.7 "shock" orange
              curve 4,0.53 5.5,0.29 7,0.18 10,0.09 "design" blue
              xtick 4 "throat"
    problems:
      - id: regimes-in-order
        title: A nozzle as its back pressure falls
        skill: 6
        prompt: |
          A converging-diverging nozzle is fed from a tank at a fixed pressure. Order what is seen as the back pressure is lowered steadily from the tank's value.
        order:
          - text: The flow is subsonic everywhere
            why: A small pressure difference makes the nozzle act as a venturi.
          - text: The throat just reaches Mach 1
            why: The narrowest section is the fastest, so it turns sonic before any other.
          - text: A normal shock moves down the nozzle
            why: A shock needs supersonic flow, which can form only beyond a sonic throat.
          - text: Oblique shocks spring from the lip
            why: Once the normal shock has reached the exit, the compression moves outside.
          - text: Expansion fans spring from the lip
            why: The back pressure has now dropped below the jet's own exit pressure.
        steps:
          - title: Follow the throat
            text: |
              The flow grows until the throat is sonic. From then on, nothing upstream of it changes.
          - title: Follow the widening part
            text: |
              A supersonic region grows from the throat, and ends in a normal shock that retreats toward the exit.
          - title: Follow the jet outside
            text: |
              The exit pressure is now fixed. The jet is squeezed by shocks while the back pressure is above it, and expands once the back pressure is below.
        takeaway: As the back pressure falls, the place where the flow adjusts to it moves downstream and out of the nozzle.
      - id: name-the-regime
        title: What a nozzle is doing
        skill: 6
        kind: chain
        variants:
          - {P: 500, b: 350, key: inside}
          - {P: 400, b: 100, key: over}
          - {P: 2000, b: 100, key: under}
        prompt: |
          Air flows from a tank at @{P} kPa through a converging-diverging nozzle, to a back pressure of @{b} kPa. Both are absolute. The exit has twice the throat's area, which gives these landmarks. What is the flow like?

          | Condition | $p_b/p_0$ |
          |---|---|
          | Just choked | 0.937 |
          | Shock at the exit | 0.513 |
          | Design | 0.094 |
        choice:
          pick: key
          options:
            - id: sub
              text: Subsonic from end to end
              why: That needs a back pressure above 0.937 of the tank's. The ratio 0.528 applies at the throat, not at this exit.
            - id: inside
              text: A normal shock stands inside
              why: The ratio is below 0.513, so the shock has already been pushed out of the nozzle.
            - id: over
              text: Overexpanded, with shocks outside
              why: That needs a ratio between 0.094 and 0.513, and here it is @{b / P}.
            - id: under
              text: Underexpanded, spreading outside
              why: That needs a back pressure below the design value, and here it is above.
        verify: 'A(m) = ((1 + 0.2*m^2)/1.2)^3/m - 2; s = root(A, 0.05, 1); u = root(A, 1, 5); d = P/(1 + 0.2*u^2)^3.5; answer == (b > P/(1 + 0.2*s^2)^3.5 ? "sub" : (b > d*(7*u^2 - 1)/6 ? "inside" : (b > d ? "over" : "under")))'
        steps:
          - title: Compare the back pressure with the tank's
            text: |
              Only their ratio matters.
              $$\frac{p_b}{p_0} = \frac{@{b}}{@{P}} = @{b / P}$$
          - title: Check the throat
            text: |
              This is below 0.937, so the throat is sonic and the air just beyond it is supersonic.
          - title: Find where the flow adjusts to the back pressure
            text: |
              @{b / P > 0.513 ? "A shock at the exit would recover only 0.513 of the tank's pressure. So the shock stands inside, and subsonic flow recovers the rest." : (b / P > 0.094 ? "The ratio is too low to hold a normal shock inside, so the air exits at 0.094 of the tank's pressure. Oblique shocks then compress it." : "The air exits at 0.094 of the tank's pressure, which is still above its surroundings. So it keeps expanding outside.")}
        takeaway: A widening section lets a nozzle choke at a back pressure far above 0.528 of the supply.
      - id: speed-behind-shock
        title: The speed behind a shock
        skill: 5
        kind: chain
        variants:
          - {M: 2, T: 250}
          - {M: 3, T: 200}
          - {M: 1.5, T: 280}
        let:
          S: (M^2 + 5) / (7 * M^2 - 1)
          Z: T * (1 + 0.2 * M^2)
          t: Z / (1 + 0.2 * S)
        prompt: |
          Air at Mach @{M} and @{T} K passes through a stationary normal shock, and leaves it at Mach @{fix(sqrt(S), 4)}. Find its speed behind the shock, with $k = 1.4$ and $R = 287$ J/(kg·K).
        figures:
          - alt: In a duct, fast air at Mach @{M} meets a shock that spans the flow, and leaves it more slowly.
            diagram: |
              height 100
              line 0,1.2 9,1.2 white thick
              line 0,-1.2 9,-1.2 white thick
              line 5,-1.2 5,1.2 orange thick
              text 5,1.7 "shock"
              arrow 0.7,-0.3 4.2,-0.3 "Mach @{M}" blue mid above
              arrow 6.2,-0.3 7.6,-0.3 "V_2" blue mid above
        number:
          answer: sqrt(S * 401.8 * t)
          significant: 3
          unit: m/s
          slips:
            - value: sqrt(S * 401.8 * T)
              why: That keeps the upstream speed of sound, but the shock heats the air.
            - value: sqrt(S * 401.8 * Z)
              why: That takes the speed of sound at the stagnation temperature, although the air is still moving.
        verify: u = M * sqrt(1.4 * 287 * T); w = T + (u^2 - answer^2) / 2009; near(287 * T / u + u, 287 * w / answer + answer)
        steps:
          - title: Find a quantity that survives the shock
            text: |
              No heat or work is exchanged, so the stagnation temperature does.
              $$@{T}(1 + 0.2 \times @{M}^2) = @{Z}\ \text{K}$$
          - title: Find the temperature behind the shock
            text: |
              The slower air holds less of that as motion.
              $$\frac{@{Z}}{1 + 0.2 \times @{fix(sqrt(S), 4)}^2} \approx @{sig(t, 4)}\ \text{K}$$
          - title: Use the new speed of sound
            text: |
              At this temperature, $\sqrt{kRT} \approx @{sig(sqrt(401.8 * t), 4)}$ m/s.
              $$@{fix(sqrt(S), 4)} \times @{sig(sqrt(401.8 * t), 4)} \approx @{sig(sqrt(S * 401.8 * t), 3)}\ \text{m/s}$$
        takeaway: Stagnation temperature is the bridge across a shock.
      - id: supersonic-pitot
        title: A pitot tube in supersonic flow
        skill: 5
        kind: chain
        variants:
          - {M: 2, p: 20}
          - {M: 3, p: 12}
          - {M: 2.5, p: 8}
        let:
          S: (M^2 + 5) / (7 * M^2 - 1)
          q: p * (7 * M^2 - 1) / 6
          r: (1 + 0.2 * S)^3.5
        prompt: |
          A pitot tube faces air ($k = 1.4$) at Mach @{M} and @{p} kPa absolute. A normal shock stands just ahead of its mouth. What absolute pressure does it read? Across the shock,
          $$\frac{p_2}{p_1} = \frac{7M_1^2 - 1}{6}$$
          $$M_2^2 = \frac{M_1^2 + 5}{7M_1^2 - 1}$$
        number:
          answer: q * r
          significant: 3
          unit: kPa
          slips:
            - value: p * (1 + 0.2 * M^2)^3.5
              why: That stops the air isentropically, but the shock destroys some of its stagnation pressure.
            - value: q
              why: That is the static pressure behind the shock, where the air has yet to stop.
        verify: d = 6 * M^2 / (M^2 + 5); j = 1 + 1.4 * M^2 * (1 - 1 / d); near(answer, p * (1 + 0.2 * M^2)^3.5 * exp(-(3.5 * log(j / d) - log(j))))
        steps:
          - title: Cross the shock
            text: |
              Here $7M_1^2 - 1 = @{7 * M^2 - 1}$, which enters both relations.
              $$p_2 = @{p} \times \frac{@{7 * M^2 - 1}}{6} = @{q}\ \text{kPa}$$
              $$M_2^2 = \frac{@{M^2 + 5}}{@{7 * M^2 - 1}} \approx @{sig(S, 4)}$$
          - title: Bring the subsonic air to rest
            text: |
              From the shock to the mouth, the flow is isentropic. Its pressure rises by the further factor
              $$(1 + 0.2 \times @{sig(S, 4)})^{3.5} \approx @{sig(r, 4)}$$
          - title: Combine the two stages
            text: |
              The reading is well short of the stream's own stagnation pressure, @{sig(p * (1 + 0.2 * M^2)^3.5, 3)} kPa.
              $$@{q} \times @{sig(r, 4)} \approx @{sig(q * r, 3)}\ \text{kPa}$$
        takeaway: In supersonic flow, a pitot tube reads the stagnation pressure behind its own shock.
      - id: supply-to-clear-shock
        title: The supply that clears a nozzle of shocks
        skill: 6
        kind: chain
        variants:
          - {M: 2, b: 99}
          - {M: 3, b: 93}
          - {M: 2.5, b: 95}
        let:
          j: (7 * M^2 - 1) / 6
          r: (1 + 0.2 * M^2)^3.5
        prompt: |
          A converging-diverging air nozzle ($k = 1.4$) is shaped for an exit Mach number of @{M}, and discharges to @{b} kPa absolute. As its tank's pressure is raised, a normal shock moves down the nozzle. At what absolute tank pressure does the shock reach the exit? Across a normal shock, $p_2/p_1 = (7M_1^2 - 1)/6$.
        number:
          answer: b / j * r
          significant: 3
          unit: kPa
          slips:
            - value: b * r
              why: That is the design condition, with no shocks even outside. The nozzle itself clears much sooner.
            - value: b * 1.2^3.5
              why: That is the pressure that would just choke a nozzle with no widening part.
        verify: t = 1 / (1 + 0.2 * M^2); p = answer * t^3.5; u = M * sqrt(1.4 * t); m = p / t * u; v = u - (b - p) / m; b > 1.01 * p and near(3.5 * b * v / m + v^2 / 2, 3.5)
        steps:
          - title: Find the strength of a shock at the exit
            text: |
              The air ahead of it has expanded through the whole nozzle, to Mach @{M}.
              $$\frac{7 \times @{M}^2 - 1}{6} \approx @{sig(j, 4)}$$
          - title: Work back across the shock
            text: |
              The subsonic air behind it must match the surroundings.
              $$p_1 = \frac{@{b}}{@{sig(j, 4)}} \approx @{sig(b / j, 4)}\ \text{kPa}$$
          - title: Work back to the tank
            text: |
              Up to the shock, the flow is isentropic.
              $$(1 + 0.2 \times @{M}^2)^{3.5} \approx @{sig(r, 4)}$$
              $$@{sig(b / j, 4)} \times @{sig(r, 4)} \approx @{sig(b / j * r, 3)}\ \text{kPa}$$
        takeaway: A nozzle runs supersonic to its exit at a supply pressure well below its design value.
