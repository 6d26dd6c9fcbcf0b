skills:
  - Follow the gas from the chamber to the nozzle's exit
  - Link exhaust speed to chamber temperature and molar mass
  - Find an engine's thrust at any outside pressure
  - Tell an overexpanded nozzle from an underexpanded one
  - Get characteristic velocity and thrust coefficient from a test
  - Size a nozzle's throat and exit
lessons:
  - id: heat-into-speed
    title: Turning Heat into Speed
    cards:
      - title: Narrow, and then wide
        text: |
          Gas in the **chamber** is hot, at high pressure and almost still. It speeds up as the nozzle narrows, and reaches the local speed of sound, **Mach 1**, at the **throat**.

          Beyond that, it thins out so quickly that it needs a widening passage to go faster still. Pressure and temperature fall all the way to the **exit**, while the speed rises.

          The same mass passes every cross section each second. For a density $\rho$, area $A$ and speed $v$,
          $$\dot m = \rho Av$$
        figures:
          - alt: A chamber narrows to a throat and then widens to an exit. Gas flows from left to right.
            diagram: |
              height 130
              line 0,-1.3 0,1.3 2.5,1.3 4,0.5 9,2
              line 0,-1.3 2.5,-1.3 4,-0.5 9,-2
              arrow 5,0 8,0 blue
              text 1.3,1.9 "Chamber"
              text 4.2,1.5 "Throat"
              text 9.8,0 "Exit"
      - title: Hot and light is fast
        text: |
          A nozzle trades heat for motion. If each kilogram gives up $c_p$ joules for each kelvin that it cools, gas that starts at rest reaches
          $$\tfrac12 v^2 = c_p(T_c - T)$$
          A kilogram of light molecules holds more of them, and so more heat. For similar gases expanding through the same pressure ratio,
          $$v_e \propto \sqrt{\frac{T_c}{M}}$$
          Here $T_c$ is the chamber temperature in **kelvins** (°C plus 273), and $M$ is the exhaust's molar mass. Doubling the speed takes four times the temperature, or a quarter of the molar mass.
    problems:
      - id: past-the-throat
        title: The gas in the widening part
        skill: 1
        prompt: |
          An engine runs normally in a vacuum. How does the gas change between points P and Q?
        figures:
          - alt: Gas flows from a chamber through a nozzle. P is at the narrowest point, and Q is near the wide exit.
            diagram: |
              height 120
              line 0,-1.3 0,1.3 2.5,1.3 4,0.6 9,2
              line 0,-1.3 2.5,-1.3 4,-0.6 9,-2
              arrow 0.6,0 2.4,0 blue
              point 4,0 "P" right
              point 8.3,0 "Q" right
        choice:
          right: It speeds up, cools and loses pressure
          wrong:
            - text: It slows down, cools and gains pressure
              why: A widening pipe slows a subsonic flow, but this gas is supersonic beyond the throat.
            - text: It speeds up, warms and loses pressure
              why: The kinetic energy comes out of the gas's heat, so it must cool.
            - text: It holds its speed, cools and loses pressure
              why: Mach 1 is the limit at the throat only. Falling pressure keeps pushing the gas faster.
        steps:
          - title: Identify the kind of flow at the first point
            text: |
              P is the throat, where the gas has just reached the speed of sound. From there on it is supersonic.
          - title: See what more room does to such a flow
            text: |
              The gas expands and its pressure falls. Each bit has more pressure behind it than ahead, so it accelerates.
          - title: Find the source of the energy
            text: |
              Nothing adds energy in the nozzle. The gain in kinetic energy is paid for by a fall in temperature.
        takeaway: All along a working nozzle, pressure and temperature fall while speed rises.
      - id: speed-from-cooling
        title: Exhaust speed from two temperatures
        skill: 1
        variants:
          - {A: 3500, B: 1600, c: 2100}
          - {A: 3400, B: 1200, c: 3800}
          - {A: 3000, B: 1400, c: 1900}
        let:
          E: c * (A - B)
        prompt: |
          Gas starts almost at rest in a chamber at @{A} K, and leaves the nozzle at @{B} K. It has $c_p = @{c}$ J/(kg K), and loses no heat to the walls. How fast does it leave?
        number:
          answer: sqrt(2 * E)
          significant: 3
          unit: m/s
          slips:
            - value: sqrt(2 * c * A)
              why: That cools the gas to absolute zero, but it still carries heat out of the exit.
            - value: sqrt(E)
              why: That leaves the one half out of the kinetic energy.
        verify: near(A - integrate(f(u) = u / c, 0, answer), B)
        steps:
          - title: Find the energy that each kilogram gives up
            text: |
              It cools by $@{A} - @{B} = @{A - B}$ K.
              $$@{c} \times @{A - B} = @{commas(E)}\ \text{J}$$
          - title: Decide where that energy goes
            text: |
              None escapes through the walls, so it all becomes the kilogram's kinetic energy, $\tfrac12 v^2$.
          - title: Solve for the speed
            text: |
              Double the energy and take the square root.
              $$v = \sqrt{@{commas(2 * E)}} \approx @{sig(sqrt(2 * E), 3)}\ \text{m/s}$$
        takeaway: Exhaust speed comes from the drop in temperature along the nozzle.
      - id: warm-the-gas
        title: A heater in a gas thruster
        skill: 2
        variants:
          - {v: 700, a: 20, b: 600}
          - {v: 680, a: 10, b: 350}
          - {v: 720, a: 40, b: 900}
        let:
          r: (b + 273) / (a + 273)
        prompt: |
          A satellite's thruster expels nitrogen at @{v} m/s from a chamber at @{a} °C. A heater raises the chamber to @{b} °C. With the same pressure ratio and ideal behavior, what is the new exhaust speed? Take 0 °C as 273 K.
        choice:
          show: '@{sig(it, 3)} m/s'
          right: {value: v * sqrt(r)}
          wrong:
            - value: v * r
              why: Temperature sets the kinetic energy, so the speed follows its square root.
            - value: v * sqrt(b / a)
              why: That takes a ratio of Celsius temperatures, whose zero is not the zero of heat.
            - value: v / sqrt(r)
              why: That turns the ratio upside down. Hot gas is thinner, but it leaves faster.
        verify: near(answer^2 / 2 / (b + 273), v^2 / 2 / (a + 273))
        steps:
          - title: Measure both temperatures from absolute zero
            text: |
              Thermal energy is proportional to kelvins, so use @{a + 273} K and @{b + 273} K.
          - title: Scale the energy of each kilogram
            text: |
              The gas is the same, so only the temperature matters.
              $$\frac{@{b + 273}}{@{a + 273}} \approx @{fix(r, 3)}$$
          - title: Scale the speed
            text: |
              Kinetic energy goes as the square of speed.
              $$@{v}\sqrt{@{fix(r, 3)}} \approx @{sig(v * sqrt(r), 3)}\ \text{m/s}$$
        takeaway: Exhaust speed grows with the square root of the chamber's absolute temperature.
      - id: rank-four-exhausts
        title: Hotter against lighter
        skill: 2
        kind: chain
        prompt: |
          Four engines expand their gas through the same pressure ratio. Treat the gases as alike except for the values below. Order the engines by exhaust speed, **fastest** first.

          | Engine | $T_c$ (K) | $M$ (g/mol) |
          |---|---|---|
          | P | 3600 | 24 |
          | Q | 2400 | 2 |
          | R | 1200 | 12 |
          | S | 3300 | 11 |
        order:
          - text: Engine Q
            why: Its very light gas gives $T_c/M = 1200$, despite a modest temperature.
          - text: Engine S
            why: It is both hot and fairly light, with $T_c/M = 300$.
          - text: Engine P
            why: It is the hottest, but its heavy molecules leave $T_c/M = 150$.
          - text: Engine R
            why: It has half the molar mass of P but a third of the temperature, giving 100.
        verify: 'V(T, M) = sqrt(2 * 5 * 8314 / M * 0.6 * T); V(2400, 2) > V(3300, 11) and V(3300, 11) > V(3600, 24) and V(3600, 24) > V(1200, 12)'
        steps:
          - title: Find the combination that sets the speed
            text: |
              The heat in a kilogram of gas goes as $T_c/M$, so neither column decides alone.
          - title: Work it out for each engine
            text: |
              P gives $3600/24 = 150$, Q gives $2400/2 = 1200$, R gives $1200/12 = 100$, and S gives $3300/11 = 300$.
          - title: Sort the results
            text: |
              A square root keeps the order, so it is Q, S, P, R. With four times the value of S, engine Q has twice its exhaust speed.
        takeaway: A light exhaust can beat a hotter one, which is why hydrogen is prized.
      - id: density-at-the-exit
        title: How thin the exhaust becomes
        skill: 1
        kind: chain
        variants:
          - {a: 20, b: 80, r: 3.6, u: 1150, w: 2950}
          - {a: 10, b: 60, r: 1.5, u: 1550, w: 4200}
          - {a: 15, b: 45, r: 2.8, u: 1100, w: 2650}
        let:
          k: (b / a)^2
        prompt: |
          In this round nozzle, gas passes the throat at @{u} m/s with a density of @{r} kg/m³. It leaves the exit at @{w} m/s. The flow is steady, and the sketch gives diameters but is not to scale. What is the density at the exit?
        figures:
          - alt: A nozzle has a throat diameter of @{a} centimeters and an exit diameter of @{b} centimeters.
            diagram: |
              height 130
              line 0,1.4 1.5,1.4 3,0.7 8,2.2
              line 0,-1.4 1.5,-1.4 3,-0.7 8,-2.2
              arrow 3,-0.7 3,0.7 "@{a} cm" both gray mid right
              dim 8,-2.2 8,2.2 "@{b} cm" right
        number:
          answer: r * u / w / k
          significant: 3
          unit: kg/m³
          slips:
            - value: r * u / w * a / b
              why: That uses the ratio of the diameters, but the gas spreads over an area.
            - value: r / k
              why: That allows for the wider passage only. Speeding up also stretches the gas out.
        verify: near(answer * pi * (b / 200)^2 * w, r * pi * (a / 200)^2 * u)
        steps:
          - title: Find what is the same at both places
            text: |
              No gas piles up in a steady flow, so $\rho Av$ at the exit equals $\rho Av$ at the throat.
          - title: Compare the areas
            text: |
              A circle's area goes as its diameter squared.
              $$\left(\frac{@{b}}{@{a}}\right)^2 = @{k}$$
          - title: Let the density offset both increases
            text: |
              The area and the speed have both grown, so divide by both factors.
              $$\frac{@{r}}{@{k}} \times \frac{@{u}}{@{w}} \approx @{sig(r * u / w / k, 3)}\ \text{kg/m}^3$$
        takeaway: Supersonic gas can speed up in a widening nozzle because its density falls faster than the area grows.
  - id: the-air-outside
    title: The Air Outside
    cards:
      - title: Pressure adds to thrust, or takes away
        text: |
          The exhaust crosses the exit area $A_e$ at a speed $v$ and a pressure $p_e$. The **ambient** air, at $p_a$, presses on the rest of the rocket. The difference is a second part of the thrust.
          $$F = \dot m v + (p_e - p_a)A_e$$
          While the nozzle flows full, only $p_a$ changes with altitude, so thrust is greatest in a vacuum.

          Kilopascals times square meters gives kilonewtons. An engine with a 0.5 m² exit gains 50 kN in climbing from 100 kPa air to space.
      - title: Too much or too little expansion
        text: |
          A wider exit expands the gas to a lower $p_e$. If $p_e$ is above ambient, the nozzle is **underexpanded**, and the plume swells outside it. If $p_e$ is below ambient, it is **overexpanded**, and the air pinches the plume. Far below ambient, the flow **separates** from the wall, which can damage the nozzle.

          For a given chamber and ambient pressure, the nozzle with $p_e = p_a$ gives the most thrust. One with an exit at 50 kPa is overexpanded on the pad, and underexpanded high up.
    problems:
      - id: three-plumes
        title: One engine at three heights
        skill: 4
        prompt: |
          An engine's exit pressure is always 55 kPa. The dashed lines show the edge of its plume at three moments of a climb. Match each plume to the ambient pressure.
        figures:
          - alt: Three identical nozzles point down. Plume P spreads wider than the exit, Q narrows, and R keeps the exit's width.
            diagram: |
              height 140
              polygon -0.25,2 0.25,2 0.6,1.2 0.7,0.4 -0.7,0.4 -0.6,1.2 gray fill
              curve 0.7,0.4 1.3,-0.5 1.6,-1.8 orange dashed
              curve -0.7,0.4 -1.3,-0.5 -1.6,-1.8 orange dashed
              polygon 3.75,2 4.25,2 4.6,1.2 4.7,0.4 3.3,0.4 3.4,1.2 gray fill
              curve 4.7,0.4 4.4,-0.7 4.3,-1.8 orange dashed
              curve 3.3,0.4 3.6,-0.7 3.7,-1.8 orange dashed
              polygon 7.25,2 7.75,2 8.1,1.2 8.2,0.4 6.8,0.4 6.9,1.2 gray fill
              line 8.2,0.4 8.2,-1.8 orange dashed
              line 6.8,0.4 6.8,-1.8 orange dashed
              text 0,2.6 "P"
              text 4,2.6 "Q"
              text 7.5,2.6 "R"
        match:
          - left: Plume P
            right: 10 kPa
            why: The gas leaves above ambient pressure and keeps expanding, so the nozzle is underexpanded.
          - left: Plume Q
            right: 100 kPa
            why: The air is at the higher pressure and squeezes the jet, so the nozzle is overexpanded.
          - left: Plume R
            right: 55 kPa
            why: With equal pressures, nothing pushes the edge in or out.
        steps:
          - title: Ask what moves the edge of a plume
            text: |
              The exhaust presses outward at 55 kPa, and the air presses inward. The edge moves toward the lower pressure.
          - title: Read the two plumes that change width
            text: |
              P swells, so the air there is below 55 kPa. Q is pinched, so the air there is above it.
          - title: Put the moments in flight order
            text: |
              Air pressure falls with height, so the engine shows Q near the pad, the matched plume R next, and P high up.
        takeaway: A pinched plume means overexpansion, and a swelling one means underexpansion.
      - id: thrust-on-the-pad
        title: Thrust at sea level
        skill: 3
        variants:
          - {q: 280, v: 2950, p: 60, A: 0.8}
          - {q: 500, v: 4200, p: 45, A: 2.2}
          - {q: 90, v: 2700, p: 70, A: 0.25}
        let:
          J: q * v / 1000
          P: (p - 101) * A
        prompt: |
          An engine expels @{q} kg/s. The gas crosses its @{A} m² exit at @{v} m/s, with an absolute pressure of @{p} kPa. What is the thrust at sea level, where the air is at 101 kPa?
        number:
          answer: J + P
          significant: 3
          unit: kN
          slips:
            - value: J
              why: That is the momentum part alone, which is the whole thrust only when the two pressures match.
            - value: J + p * A
              why: That leaves out the air, and gives the thrust in a vacuum.
            - value: J - P
              why: That adds the pressure difference, but the exit is below ambient, so it subtracts.
        verify: near(1000 * answer + 101000 * A, q * v + 1000 * p * A)
        steps:
          - title: Find the part due to momentum
            text: |
              With the speed in km/s, it comes out in kilonewtons.
              $$@{q} \times @{v / 1000} = @{J}\ \text{kN}$$
          - title: Find the part due to pressure
            text: |
              Take exit minus ambient, and keep the sign.
              $$(@{p} - 101) \times @{A} = @{P}\ \text{kN}$$
          - title: Combine the parts
            text: |
              The nozzle is overexpanded, so the air takes some thrust away.
              $$@{J} - @{-P} \approx @{sig(J + P, 3)}\ \text{kN}$$
        takeaway: The pressure part of thrust is negative whenever the exit pressure is below ambient.
      - id: height-of-best-match
        title: Where a nozzle matches the air
        skill: 4
        kind: chain
        variants:
          - {c: 7, r: 200, h: 8}
          - {c: 9.3, r: 150, h: 4}
          - {c: 19, r: 400, h: 6}
        let:
          p: 1000 * c / r
        prompt: |
          A chamber runs at @{c} MPa, and its nozzle lowers the pressure by a factor of @{r}. The plot shows the air's pressure. Over which altitudes is the nozzle **overexpanded**?
        figures:
          - alt: Air pressure is 101 kilopascals at sea level, 79 at 2 kilometers, 62 at 4, 47 at 6, 36 at 8, 26 at 10 and 19 at 12.
            plot: |
              x 0..14 "Altitude (km)" step=2
              y 0..110 "Pressure (kPa)" step=10
              axes height=200
              curve 0,101.3 2,79.5 4,61.6 6,47.2 8,35.6 10,26.4 12,19.3 14,14.1
        choice:
          show: '@{it[1] == 1 ? "Below" : "Above"} about @{it[2]} km'
          right: {value: '[1, h]'}
          wrong:
            - value: '[2, h]'
              why: Up there the exit pressure exceeds the air's, so the gas has expanded too little.
            - value: '[1, h + 4]'
              why: At @{h + 4} km, the air is already well below the exit's @{p} kPa.
            - value: '[2, h + 4]'
              why: The plume is widest up there, but that is because the nozzle has not expanded it enough.
        verify: 'air(z) = 101.3 * (1 - 0.02256 * z)^5.256; near(air(answer[2]), 1000 * c / r, 0.03) and air(answer[1] == 1 ? 0 : 14) > 1000 * c / r'
        steps:
          - title: Find the pressure at the exit
            text: |
              A megapascal is 1000 kPa, and the result stays fixed through the climb.
              $$p_e = \frac{@{1000 * c}}{@{r}} = @{p}\ \text{kPa}$$
          - title: Find where the air matches it
            text: |
              The curve passes @{p} kPa at about @{h} km.
          - title: Choose the side
            text: |
              Overexpanded means that the gas has been taken below ambient pressure. That needs the denser air under @{h} km.
        takeaway: A fixed nozzle is overexpanded below its matched altitude and underexpanded above it.
      - id: thrust-partway-up
        title: Thrust partway up
        skill: 3
        kind: chain
        variants:
          - {S: 760, V: 850, p: 26}
          - {S: 1850, V: 2270, p: 36}
          - {S: 960, V: 1310, p: 19}
        let:
          A: (V - S) / 101
        prompt: |
          At one throttle setting, an engine gives @{S} kN at sea level (101 kPa) and @{V} kN in a vacuum. Its nozzle always flows full. What is its thrust where the air is at @{p} kPa?
        number:
          answer: V - p * A
          significant: 3
          unit: kN
          slips:
            - value: S + p * A
              why: That adds the remaining air's effect to the sea-level thrust. It should come off the vacuum thrust.
            - value: V * (1 - p / 101)
              why: That scales the whole thrust, but the air changes only the pressure part.
        verify: near((answer - S) / (101 - p), (V - answer) / p)
        steps:
          - title: Ask what differs between the two ratings
            text: |
              The flow inside is the same, so the air simply takes away $p_aA_e$. At sea level, that is $@{V} - @{S} = @{V - S}$ kN.
          - title: Recover the exit area
            text: |
              That loss comes from 101 kPa.
              $$A_e = \frac{@{V - S}}{101} \approx @{fix(A, 3)}\ \text{m}^2$$
          - title: Subtract the loss in the thinner air
            text: |
              Start from the vacuum, where there is none.
              $$@{V} - @{p} \times @{fix(A, 3)} \approx @{sig(V - p * A, 3)}\ \text{kN}$$
        takeaway: Thrust at any height is the vacuum thrust minus ambient pressure times exit area.
      - id: when-the-big-bell-wins
        title: When a larger nozzle starts to pay
        skill: 3
        kind: chain
        variants:
          - {F: 900, A: 0.7, G: 945, B: 1.7}
          - {F: 2000, A: 1.3, G: 2090, B: 2.8}
          - {F: 400, A: 0.5, G: 418, B: 1.1}
        prompt: |
          One engine can be fitted with either nozzle below. Assume that both flow full. Below what ambient pressure does the large nozzle give more thrust?

          | Nozzle | Exit (m²) | Vacuum thrust (kN) |
          |---|---|---|
          | Small | @{A} | @{F} |
          | Large | @{B} | @{G} |
        number:
          answer: (G - F) / (B - A)
          decimals: 1
          unit: kPa
          slips:
            - value: (G - F) / B
              why: That lets the air act on the large nozzle only, but it costs the small one thrust too.
            - value: (G - F) / (A + B)
              why: That adds the two losses. It is their difference that cancels the gain.
        verify: near(F - answer * A, G - answer * B)
        steps:
          - title: Write each thrust in terms of the air pressure
            text: |
              Each loses $p_a$ times its own exit area, so they tie when
              $$@{F} - @{A}p_a = @{G} - @{B}p_a$$
          - title: Solve for the tie
            text: |
              The extra area's loss must equal the extra vacuum thrust.
              $$p_a = \frac{@{G} - @{F}}{@{B} - @{A}} = @{fix((G - F) / (B - A), 1)}\ \text{kPa}$$
          - title: Check which side favors which
            text: |
              In a vacuum the large nozzle leads by @{G - F} kN, and its lead shrinks as the pressure rises. At sea level, the small one wins.
        takeaway: A large nozzle wins in thin air and loses in thick air, so upper stages get the biggest ones.
  - id: rating-and-sizing
    title: Rating and Sizing an Engine
    cards:
      - title: One score for the chamber, one for the nozzle
        text: |
          The chamber pressure $p_c$ times the throat area $A_t$ is a force, and two scores are built on it.
          $$c^* = \frac{p_cA_t}{\dot m} \qquad C_F = \frac{F}{p_cA_t}$$
          The **characteristic velocity** $c^*$ rates the propellant and how well it burns. The **thrust coefficient** $C_F$ rates how well the nozzle expands the gas. Their product is the effective exhaust velocity, $I_{sp}g_0$.

          With 2 MPa on 0.01 m², the force is 20 kN. A flow of 12.5 kg/s and a thrust of 30 kN then give 1600 m/s and 1.5.
      - title: From thrust to size
        text: |
          A designer who knows the thrust, chamber pressure and thrust coefficient can find the throat. The **expansion ratio**, $A_e/A_t$, then gives the exit.
          $$A_t = \frac{F}{C_F\,p_c}$$
          For 16 kN at 1 MPa with $C_F = 1.6$, the throat is 0.01 m², or 100 cm². An expansion ratio of 25 makes the exit 0.25 m².

          A circle has $A = \pi d^2/4$, so that exit is only 5 times as wide as the throat. A megapascal is $10^6$ N/m², or 100 N/cm².
    problems:
      - id: characteristic-velocity
        title: Scoring a chamber
        skill: 5
        variants:
          - {p: 7, d: 20, q: 125}
          - {p: 4, d: 14, q: 26.5}
          - {p: 10, d: 24, q: 248}
        let:
          A: pi * (d / 200)^2
        prompt: |
          In a test, a flow of @{q} kg/s holds a chamber at @{p} MPa. The round throat has a **diameter** of @{d} cm. What is the characteristic velocity $c^*$?
        number:
          answer: 1e6 * p * A / q
          significant: 3
          unit: m/s
          slips:
            - value: 4e6 * p * A / q
              why: That uses the diameter as the radius, which makes the throat four times too large.
            - value: 1000 * p * A / q
              why: That takes a megapascal as a thousand pascals, but it is a million.
        verify: near(200 * sqrt(answer * q / (p * 1e6) / pi), d)
        steps:
          - title: Find the throat's area in square meters
            text: |
              Its radius is @{d / 200} m.
              $$A_t = \pi(@{d / 200})^2 \approx @{sig(A, 4)}\ \text{m}^2$$
          - title: Find the force of the chamber pressure on it
            text: |
              At $@{p} \times 10^6$ Pa, the product $p_cA_t$ is about @{commas(round(1e4 * p * A) * 100)} N.
          - title: Divide by the flow that sustains it
            text: |
              Better combustion holds the same pressure with less propellant.
              $$c^* = \frac{@{commas(round(1e4 * p * A) * 100)}}{@{q}} \approx @{sig(1e6 * p * A / q, 3)}\ \text{m/s}$$
        takeaway: Characteristic velocity needs no thrust measurement, because it rates only what happens up to the throat.
      - id: throat-for-a-thrust
        title: The throat for a chosen thrust
        skill: 6
        variants:
          - {F: 100, p: 4, C: 1.85}
          - {F: 850, p: 9.5, C: 1.6}
          - {F: 30, p: 1.1, C: 1.8}
        prompt: |
          An engine must make @{F} kN with a chamber pressure of @{p} MPa and a thrust coefficient of @{C}. What throat area does it need, in square centimeters?
        number:
          answer: 10 * F / (C * p)
          significant: 3
          unit: cm²
          slips:
            - value: 10 * F / p
              why: That ignores the nozzle, which multiplies the force on the throat by @{C}.
            - value: 10 * F * C / p
              why: That multiplies by the coefficient, but a better nozzle needs a smaller throat.
        verify: near(1000 * F / (p * 1e6 * answer * 1e-4), C)
        steps:
          - title: Take out the nozzle's contribution
            text: |
              Since $F = C_F\,p_cA_t$, the chamber pressure on the throat need only give
              $$\frac{@{commas(1000 * F)}}{@{C}} \approx @{commas(1000 * F / C)}\ \text{N}$$
          - title: Put the pressure in matching units
            text: |
              A square meter is 10,000 cm², so @{p} MPa is @{100 * p} N on each square centimeter.
          - title: Find the area that gives that force
            text: |
              Area is force over pressure.
              $$A_t = \frac{@{commas(1000 * F / C)}}{@{100 * p}} \approx @{sig(10 * F / (C * p), 3)}\ \text{cm}^2$$
        takeaway: For a given thrust, a higher chamber pressure allows a smaller engine.
      - id: coefficient-from-impulse
        title: Scoring a nozzle from a whole burn
        skill: 5
        kind: chain
        variants:
          - {F: 72, t: 50, m: 1300, c: 1750}
          - {F: 110, t: 80, m: 2000, c: 2320}
          - {F: 27, t: 120, m: 1080, c: 1690}
        let:
          v: 1000 * F * t / m
        prompt: |
          An engine holds @{F} kN for @{t} s and uses @{m} kg of propellant. Its characteristic velocity is @{c} m/s. What is its thrust coefficient?
        number:
          answer: v / c
          decimals: 2
          slips:
            - value: c / v
              why: That is upside down. The nozzle raises the exhaust velocity above $c^*$.
            - value: v / c / 9.81
              why: That divides the specific impulse in seconds by $c^*$, but both must be speeds.
        verify: 'pA = c * m / t; near(answer * pA, 1000 * F)'
        steps:
          - title: Get around the missing pressure and area
            text: |
              Multiplying the two definitions cancels $p_cA_t$.
              $$C_F\,c^* = \frac{F}{\dot m}$$
          - title: Find the thrust per unit of flow
            text: |
              The flow is $@{m}/@{t} = @{m / t}$ kg/s.
              $$\frac{@{commas(1000 * F)}}{@{m / t}} \approx @{fix(v, 0)}\ \text{m/s}$$
          - title: Divide out the chamber's score
            text: |
              What remains is the nozzle's multiplier.
              $$C_F = \frac{@{fix(v, 0)}}{@{c}} \approx @{fix(v / c, 2)}$$
        takeaway: Effective exhaust velocity is the chamber's characteristic velocity times the nozzle's thrust coefficient.
      - id: chamber-or-nozzle
        title: Finding the cause of lost thrust
        skill: 5
        kind: chain
        variants:
          - {p: 4.5, q: 28, F: 81, key: burn}
          - {p: 5.0, q: 28, F: 81, key: bell}
          - {p: 4.5, q: 25.2, F: 81, key: feed}
        let:
          c: 10000 * p / q
          C: F / (10 * p)
        prompt: |
          An engine falls short in a vacuum test. Its throat area is 0.01 m², as designed. What do the data point to?

          | | Design | Test |
          |---|---|---|
          | $p_c$ (MPa) | 5.0 | @{p} |
          | Flow (kg/s) | 28 | @{q} |
          | Thrust (kN) | 90 | @{F} |
        choice:
          pick: key
          options:
            - id: burn
              text: Poor combustion only
              why: The chamber makes as much pressure per unit of flow as designed, so $c^*$ is on target.
            - id: bell
              text: A poor nozzle only
              why: The thrust has fallen only in step with the chamber pressure, so $C_F$ is on target.
            - id: feed
              text: Low propellant flow only
              why: The flow is the designed 28 kg/s, so each kilogram is giving less.
            - id: both
              text: Poor combustion and a poor nozzle
              why: That would lower both $c^*$ and $C_F$, and at least one of them is on target.
        verify: 'answer == (near(F / q, 90 / 28) ? "feed" : near(F / p, 18) ? "burn" : near(p / q, 5 / 28) ? "bell" : "both")'
        steps:
          - title: Score the design
            text: |
              There $p_cA_t$ is 50 kN. So $c^*$ should be $50{,}000/28 \approx 1786$ m/s, and $C_F$ should be $90/50 = 1.8$.
          - title: Score the test
            text: |
              Now $p_cA_t$ is @{10 * p} kN.
              $$c^* = \frac{@{commas(10000 * p)}}{@{q}} \approx @{fix(c, 0)}\ \text{m/s}$$
              $$C_F = \frac{@{F}}{@{10 * p}} = @{C}$$
          - title: See which score has dropped
            text: |
              @{key == "burn" ? "Only the characteristic velocity is low, so the propellant is burning poorly." : key == "bell" ? "Only the thrust coefficient is low, so the loss is in the nozzle." : "Neither has. The engine is healthy, and is simply being fed 10% less propellant."}
        takeaway: Characteristic velocity and thrust coefficient separate a chamber's faults from a nozzle's.
      - id: exit-diameter
        title: How wide an upper-stage nozzle is
        skill: 6
        kind: chain
        variants:
          - {F: 110, p: 4.4, C: 1.9, k: 85}
          - {F: 180, p: 6, C: 1.95, k: 200}
          - {F: 27, p: 0.9, C: 1.8, k: 55}
        let:
          A: F / (1000 * p * C)
          D: sqrt(4 * k * A / pi)
        prompt: |
          An upper-stage engine makes @{F} kN with a chamber pressure of @{p} MPa and a thrust coefficient of @{C}. Its round nozzle has an area expansion ratio of @{k}. What is the exit diameter $D$? The sketch is not to scale.
        figures:
          - alt: A small chamber and throat open into a large bell whose exit diameter is D.
            diagram: |
              height 130
              line 2.2,0.3 1.5,0.7 0,0.7 0,-0.7 1.5,-0.7 2.2,-0.3
              curve 2.2,0.3 4.5,1.6 8,2.4
              curve 2.2,-0.3 4.5,-1.6 8,-2.4
              dim 8,-2.4 8,2.4 "D" right
        number:
          answer: D
          significant: 3
          unit: m
          slips:
            - value: D * sqrt(k)
              why: That multiplies the throat's diameter by @{k}, but the ratio compares areas.
            - value: D / 2
              why: That is the radius of the exit.
            - value: D * sqrt(C)
              why: That sizes the throat without the thrust coefficient.
        verify: near(C * p * 1000 * pi * (answer / 2)^2 / k, F)
        steps:
          - title: Size the throat from the thrust
            text: |
              Use $A_t = F/(C_F\,p_c)$, with kilonewtons and kilopascals.
              $$\frac{@{F}}{@{C} \times @{1000 * p}} \approx @{sig(A, 4)}\ \text{m}^2$$
          - title: Scale up to the exit
            text: |
              The expansion ratio multiplies the area.
              $$@{k} \times @{sig(A, 4)} \approx @{sig(k * A, 4)}\ \text{m}^2$$
          - title: Turn the area into a width
            text: |
              Solve $A = \pi D^2/4$ for the diameter.
              $$D = \sqrt{\frac{4 \times @{sig(k * A, 4)}}{\pi}} \approx @{sig(D, 3)}\ \text{m}$$
        takeaway: Thrust sizes the throat, and the square root of the expansion ratio scales its diameter up to the exit's.
