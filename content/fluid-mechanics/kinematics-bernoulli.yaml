skills:
  - Get streamlines and accelerations from a velocity field
  - Link speed, area and flow rate by continuity
  - Judge where Bernoulli's equation holds
  - Find pressures and jet speeds with Bernoulli's equation
  - Turn a pitot reading into a speed
  - Find the flow through a venturi or orifice meter
lessons:
  - id: describing-a-flow
    title: Describing a Flow
    cards:
      - title: Follow a particle through the field
        text: |
          A velocity field gives the components $u$ and $v$ at each place and time. A **streamline** is tangent to the velocity, so $dy/dx = v/u$.

          A particle accelerates if the field changes with time, and also if it moves to where the velocity is different.
          $$a_x = \frac{\partial u}{\partial t} + u\frac{\partial u}{\partial x} + v\frac{\partial u}{\partial y}$$
          The first term is **local**, and the others are **convective**. In the steady flow $u = 3x$, in SI units, a particle at $x = 2$ has $a_x = 6 \times 3 = 18$ m/s².
      - title: What goes in comes out
        text: |
          The **flow rate** through a section is $Q = VA$, where $V$ is the mean speed. If the speed varies across the section, add it up as $Q = \int u\,dA$.

          In steady flow, the **mass** flow $\rho VA$ is the same at every section of a duct. For a liquid the density is constant, so $Q$ is the same too. Halving a pipe's diameter quarters its area, and turns 1.5 m/s into 6 m/s. For an ideal gas, use $\rho = p/(RT)$, with absolute pressure and temperature.
        figures:
          - alt: A pipe narrows to half its diameter. The velocity arrow in the narrow part is four times as long.
            diagram: |
              height 100
              polygon 0,-1.2 3,-1.2 4.5,-0.6 9,-0.6 9,0.6 4.5,0.6 3,1.2 0,1.2 blue fill
              arrow 1,0 1.8,0 orange
              arrow 5,0 8.2,0 orange
    problems:
      - id: shower-head
        title: Jets from a shower head
        skill: 2
        variants:
          - {D: 15, V: 0.8, n: 40, d: 1.2}
          - {D: 12, V: 1.2, n: 60, d: 0.8}
          - {D: 18, V: 0.6, n: 24, d: 1.5}
        let:
          r: D^2 / (n * d^2)
        prompt: |
          Water moves at @{V} m/s along a pipe of bore @{D} mm, and leaves through @{n} equal jets, each @{d} mm in diameter. How fast are the jets?
        number:
          answer: V * r
          significant: 3
          unit: m/s
          slips:
            - value: V * D / (n * d)
              why: That compares diameters. Flow rate depends on area, so they must be squared.
            - value: V * r * n
              why: That sends the whole flow through a single jet.
        verify: near(sumOf(f(k) = answer * pi * (d / 2)^2, 1, n), V * pi * (D / 2)^2)
        steps:
          - title: Equate the flow in and the flow out
            text: |
              Water cannot build up in the head, and the factor $\pi/4$ is common to all the areas.
              $$VD^2 = nV_jd^2$$
          - title: Compare the pipe's area with that of all the jets
            text: |
              Millimeters can stay, since this is a ratio.
              $$\frac{@{D}^2}{@{n} \times @{d}^2} \approx @{sig(r, 4)}$$
          - title: Scale the speed
            text: |
              The smaller area needs a speed that is higher in the same ratio.
              $$V_j = @{V} \times @{sig(r, 4)} \approx @{sig(V * r, 3)}\ \text{m/s}$$
        takeaway: When a flow divides, its speed depends on the total area of the branches.
      - id: streamline-shape
        title: The shape of the streamlines
        skill: 1
        variants:
          - {a: 2, b: 6}
          - {a: 3, b: 12}
          - {a: 2, b: 10}
        let:
          k: b / a
        prompt: |
          A steady plane flow has $u = @{a}y$ and $v = -@{b}x$. Which expression is constant along each streamline?
        choice:
          show: '$@{lincomb(it, ["x^2", "y^2"])}$'
          right: {value: '[k, 1]'}
          wrong:
            - value: '[k, -1]'
              why: That loses the minus sign in $v$, which turns closed loops into hyperbolas.
            - value: '[1, k]'
              why: That attaches each coefficient to the other variable.
            - value: '[2 * k, 1]'
              why: That integrates $x\,dx$ as $x^2$, while keeping the half in $y^2/2$.
        verify: P = ode(f(t, z) = [a * z[2], -b * z[1]], 0, [1, 1], 0.2); near(answer[1] * P[1]^2 + answer[2] * P[2]^2, sum(answer), 1e-5)
        steps:
          - title: Make the curve tangent to the velocity
            text: |
              Its slope is the ratio of the components.
              $$\frac{dy}{dx} = \frac{v}{u} = -\frac{@{k}x}{y}$$
          - title: Separate the variables and integrate
            text: |
              From $y\,dy = -@{k}x\,dx$,
              $$\frac{y^2}{2} = -\frac{@{k}x^2}{2} + C$$
          - title: Gather the variables on one side
            text: |
              Doubling shows that $@{k}x^2 + y^2$ is constant. The fluid circles the origin on ellipses.
        takeaway: Streamlines depend only on the ratio of the velocity components.
      - id: heated-duct
        title: Air through a heater
        skill: 2
        kind: chain
        variants:
          - {V: 8, A: 20, B: 180, p: 200, q: 180}
          - {V: 12, A: 30, B: 250, p: 300, q: 285}
          - {V: 5, A: 15, B: 120, p: 150, q: 125}
        let:
          r: q / p * (A + 273) / (B + 273)
        prompt: |
          Air flows steadily through a heater and filter in a duct of constant area. It enters at @{V} m/s, @{A} °C and @{p} kPa, and leaves at @{B} °C and @{q} kPa. Both pressures are absolute. Treating it as an ideal gas, find its exit speed.
        number:
          answer: V / r
          significant: 3
          unit: m/s
          slips:
            - value: V
              why: That conserves volume. A gas expands, and only its mass flow stays the same.
            - value: V * p / q * B / A
              why: That takes a ratio of Celsius temperatures. The gas law needs kelvins.
        verify: near(answer * q / (0.287 * (B + 273.15)), V * p / (0.287 * (A + 273.15)), 1e-3)
        steps:
          - title: Decide what is the same at both ends
            text: |
              The mass flow is, and the area cancels.
              $$\rho_1V_1 = \rho_2V_2$$
          - title: Compare the densities
            text: |
              Density goes as pressure over absolute temperature.
              $$\frac{\rho_2}{\rho_1} = \frac{@{q}}{@{p}} \times \frac{@{A + 273}}{@{B + 273}} \approx @{sig(r, 4)}$$
          - title: Find the speed that carries the same mass
            text: |
              The thinner air has to move faster.
              $$V_2 = \frac{@{V}}{@{sig(r, 4)}} \approx @{sig(V / r, 3)}\ \text{m/s}$$
        takeaway: A gas can speed up in a duct of constant area, because its density can fall.
      - id: blunt-profile
        title: Flow rate from a velocity profile
        skill: 2
        kind: chain
        variants:
          - {U: 3, R: 0.05, n: 4}
          - {U: 2, R: 0.1, n: 6}
          - {U: 1.5, R: 0.04, n: 3}
        let:
          B: 1000 * U * pi * R^2
        prompt: |
          A paste flows in a round pipe of radius $R = @{R}$ m. At a distance $r$ from the axis, its speed in m/s is
          $$u = @{U}\left[1 - (r/R)^@{n}\right]$$
          Find the flow rate.
        number:
          answer: B * n / (n + 2)
          significant: 3
          unit: L/s
          slips:
            - value: B * n / (n + 1)
              why: That averages along a radius. The slow outer rings have more area, and must count for more.
            - value: B / 2
              why: The mean is half of the peak only for a parabolic profile.
        verify: near(answer / 1000, integrate(f(w) = pi * R^2 * abs(1 - w / U)^(2 / n), 0, U), 1e-4)
        steps:
          - title: Split the section into parts that share one speed
            text: |
              These are thin rings, each of area $2\pi r\,dr$. With $s = r/R$ and the peak speed $U$,
              $$Q = 2\pi R^2U\int_0^1 (s - s^@{n + 1})\,ds$$
          - title: Integrate to find the mean speed
            text: |
              Dividing by the area $\pi R^2$ leaves this fraction of the peak.
              $$2\left(\frac12 - \frac{1}{@{n + 2}}\right) = @{frac(n, n + 2)}$$
              So the mean speed is @{U * n / (n + 2)} m/s.
          - title: Multiply by the area
            text: |
              In cubic meters per second,
              $$@{U * n / (n + 2)} \times \pi \times @{R}^2 \approx @{sig(B * n / (n + 2) / 1000, 3)}$$
              That is @{sig(B * n / (n + 2), 3)} L/s.
        takeaway: In a round pipe, weight each speed by the area of its ring.
      - id: nozzle-acceleration
        title: Acceleration in a nozzle during start-up
        skill: 1
        kind: chain
        variants:
          - {k: 2, b: 4, X: 0.25, T: 1.5}
          - {k: 3, b: 5, X: 0.4, T: 0.5}
          - {k: 4, b: 2, X: 0.25, T: 0.75}
        let:
          l: k * (1 + b * X)
          u: l * T
          s: k * b * T
        prompt: |
          As a valve opens, the speed along the axis of a nozzle is $u = @{k}t(1 + @{b}x)$, in meters and seconds. Find the acceleration of the particle that is at $x = @{X}$ m when $t = @{T}$ s.
        number:
          answer: l + u * s
          unit: m/s²
          slips:
            - value: l
              why: That is the change seen at a fixed point. The particle is also moving into faster flow.
            - value: u * s
              why: That is only the convective part, but this flow is unsteady.
        verify: F(t, x) = k * t * (1 + b * x); near(answer, (ode(F, T, X, T + 0.001) - 2 * X + ode(F, T, X, T - 0.001)) / 1e-6, 1e-3)
        steps:
          - title: Find how the speed changes at a fixed place
            text: |
              Differentiate with $x$ held constant. In m/s²,
              $$\frac{\partial u}{\partial t} = @{k}(1 + @{b * X}) = @{l}$$
          - title: Find the change due to moving along the nozzle
            text: |
              At this moment $u = @{u}$ m/s, and the gradient is $@{k * b}t$, or @{s} per second.
              $$u\frac{\partial u}{\partial x} = @{u} \times @{s} = @{u * s}$$
          - title: Add the two effects
            text: |
              The particle feels both at once.
              $$a = @{l} + @{u * s} = @{l + u * s}\ \text{m/s}^2$$
        takeaway: A particle's acceleration is the local change plus the change from being carried along.
  - id: bernoulli
    title: Bernoulli's Equation
    cards:
      - title: Three heads with a fixed total
        text: |
          Along a streamline, pressure, speed and height trade against one another.
          $$\frac{p}{\gamma} + \frac{V^2}{2g} + z = \text{constant}$$
          Each term is a length, called a **head**. A free jet is at atmospheric pressure, and the surface of a large tank is nearly still. So a hole 5 m below an open surface gives
          $$V = \sqrt{2 \times 9.81 \times 5} \approx 9.9\ \text{m/s}$$
          A liquid's absolute pressure cannot usually fall below its **vapor pressure**. There it boils, or **cavitates**.
      - title: Four conditions
        text: |
          Bernoulli's equation needs a flow that is **steady**, **incompressible** and **frictionless**, with **no pump or turbine** between the two points.

          A gas counts as incompressible below about 0.3 of the speed of sound, or 100 m/s in room air. Friction is small in a short, smooth contraction. It is large in long, narrow pipes, and wherever a flow separates into eddies, as it does after a sudden enlargement or behind a blunt body.
    problems:
      - id: broken-assumption
        title: Four flows that break the rules
        skill: 3
        prompt: |
          Match each flow to the main reason that Bernoulli's equation fails between its two ends.
        match:
          - left: Honey creeping along a thin tube
            right: Friction
            why: The pressure falls although the speed and height do not change.
          - left: Air reaching 500 m/s in a smooth nozzle
            right: Changing density
            why: That is far above the speed at which air can be called incompressible.
          - left: Water crossing a running pump
            right: Shaft work
            why: The impeller raises the total head.
          - left: Water just starting to move in a pipe
            right: Unsteadiness
            why: The pressure difference goes into accelerating the whole column.
        steps:
          - title: Look for energy entering or leaving
            text: |
              The pump adds mechanical energy. Viscosity in the honey turns it into heat.
          - title: Check the speed of any gas
            text: |
              At 500 m/s, air has expanded a great deal, so no single density fits both ends.
          - title: Ask whether the flow changes with time
            text: |
              Water that is just starting has almost no speed, and so almost no friction. But its speed at each point is growing.
        takeaway: Before using Bernoulli's equation, check for friction, machines, fast gas and change with time.
      - id: where-it-holds
        title: Choosing two points in a wind tunnel
        skill: 3
        prompt: |
          A wind tunnel steadily draws still room air through a short, smooth intake into a 30 m/s test section. The air then passes a blunt model, a fine safety screen and a fan. Between which two points does Bernoulli's equation hold well?
        choice:
          right: The room and the nose of the model
          wrong:
            - text: The nose of the model and its wake
              why: The separated eddies in the wake have lost much of their total head.
            - text: The two sides of the screen
              why: Drag on the wires lowers the pressure, with no gain in speed to show for it.
            - text: The two sides of the fan
              why: The blades do work on the air, which raises its total head.
        steps:
          - title: Check the conditions that apply everywhere
            text: |
              The flow is steady, and 30 m/s is under a tenth of the speed of sound. So only losses and work can spoil the equation.
          - title: Find where the total head changes
            text: |
              It falls in the wake and through the screen, and rises through the fan.
          - title: Trace a streamline that avoids those places
            text: |
              From the room, air speeds up smoothly and then stops at the model's nose. It arrives there at room pressure again.
        takeaway: Bernoulli's equation works best upstream of obstacles, in flow that has not yet been stirred.
      - id: pressurized-jet
        title: A jet from a pressurized tank
        skill: 4
        variants:
          - {p: 40, h: 3, r: 850}
          - {p: 25, h: 2, r: 790}
          - {p: 90, h: 4, r: 1200}
        let:
          H: 1000 * p / (r * 9.81)
        prompt: |
          A large closed tank holds a liquid of density @{r} kg/m³, under air at @{p} kPa gauge. A smooth nozzle @{h} m below the surface discharges to the atmosphere. Find the jet's speed, ignoring losses. Use $g = 9.81$ m/s².
        number:
          answer: sqrt(19.62 * (H + h))
          significant: 3
          unit: m/s
          slips:
            - value: sqrt(19.62 * H) + sqrt(19.62 * h)
              why: That adds the speeds that each cause would give alone. It is the heads that add.
            - value: sqrt(19.62 * h)
              why: That treats the tank as open, leaving out the air pressure.
        verify: near(r * answer^2 / 2, 1000 * p + integrate(f(z) = r * 9.81, 0, h))
        steps:
          - title: Choose two points where most is known
            text: |
              The surface has pressure and height but no speed. The jet has speed, but no gauge pressure and no height.
              $$\frac{p}{\rho g} + h = \frac{V^2}{2g}$$
          - title: Express the air pressure as a head
            text: |
              It must be a height of this liquid, not of water.
              $$\frac{@{1000 * p}}{@{r} \times 9.81} \approx @{sig(H, 4)}\ \text{m}$$
          - title: Turn the total head into speed
            text: |
              Adding the depth gives @{sig(H + h, 4)} m.
              $$\sqrt{19.62 \times @{sig(H + h, 4)}} \approx @{sig(sqrt(19.62 * (H + h)), 3)}\ \text{m/s}$$
        takeaway: Gas pressure on a liquid acts just like extra depth.
      - id: rising-reducer
        title: Pressure after a rising reducer
        skill: 4
        kind: chain
        variants:
          - {D: 100, d: 50, V: 2, z: 3, p: 180}
          - {D: 150, d: 60, V: 1.6, z: 2, p: 220}
          - {D: 120, d: 80, V: 4, z: 5, p: 150}
        let:
          W: V * D^2 / d^2
          K: (W^2 - V^2) / 2
        prompt: |
          Water (1000 kg/m³) moves at @{V} m/s and @{p} kPa in a pipe of bore @{D} mm. The pipe rises @{z} m while narrowing smoothly to @{d} mm. Find the pressure there, ignoring losses. Use $g = 9.81$ m/s².
        number:
          answer: p - K - 9.81 * z
          significant: 3
          unit: kPa
          slips:
            - value: p - K
              why: That pays for the extra speed but not for the climb.
            - value: p - ((V * D / d)^2 - V^2) / 2 - 9.81 * z
              why: That scales the speed by the ratio of the diameters, not of the areas.
        verify: Q = V * pi * D^2 / 4; near(answer / 9.81 + (Q / (pi * d^2 / 4))^2 / 19.62 + z, p / 9.81 + V^2 / 19.62)
        steps:
          - title: Get the new speed from continuity
            text: |
              The same flow passes through a smaller area.
              $$@{V} \times \left(\frac{@{D}}{@{d}}\right)^2 = @{W}\ \text{m/s}$$
          - title: Find the pressure spent on speeding up
            text: |
              It is the gain in $\tfrac12\rho V^2$.
              $$500(@{W}^2 - @{V}^2) = @{1000 * K}\ \text{Pa}$$
          - title: Subtract that and the cost of the climb
            text: |
              The climb takes $9.81 \times @{z} = @{9.81 * z}$ kPa.
              $$@{p} - @{K} - @{9.81 * z} \approx @{sig(p - K - 9.81 * z, 3)}\ \text{kPa}$$
        takeaway: Continuity fixes the speeds, and Bernoulli's equation then fixes the pressure.
      - id: siphon-limit
        title: The highest crest of a siphon
        skill: 4
        kind: chain
        variants:
          - {b: 3, pa: 101, pv: 2.3}
          - {b: 2, pa: 85, pv: 4.2}
          - {b: 4.5, pa: 98, pv: 3.2}
        let:
          A: (pa - pv) / 9.81
        prompt: |
          A siphon of constant bore drains a large open tank, and discharges to the air @{b} m below the surface. The atmosphere is at @{pa} kPa, and the water ($\gamma = 9.81$ kN/m³) has a vapor pressure of @{pv} kPa. Ignoring losses, at what height $H$ of the crest above the surface does cavitation begin?
        figures:
          - alt: A tube rises from a tank to a crest at height H above the surface, then falls to an outlet @{b} m below the surface.
            diagram: |
              height 180
              rect 0,0 3,2 blue fill
              line 2,0.7 2,4.2 2.4,4.6 3.8,4.6 4.2,4.2 4.2,-0.3 white thick
              arrow 4.2,-0.4 4.2,-1.2 blue
              line 3,2 5,2 gray dashed thin
              dim 4.7,2 4.7,4.6 "H" right
              dim 4.7,-0.3 4.7,2 "@{b} m" right
        number:
          answer: A - b
          significant: 3
          unit: m
          slips:
            - value: A
              why: That is the limit for still water. The moving water has given up more pressure to gain its speed.
            - value: pa / 9.81 - b
              why: That lets the pressure fall to zero, but the water boils at its vapor pressure.
        verify: near(pa - 9.81 * (answer + b), pv)
        steps:
          - title: Find the velocity head in the tube
            text: |
              The surface and the outlet are both at atmospheric pressure, so $V^2/(2g) = @{b}$ m. The bore is constant, so the crest has this speed too.
          - title: Find how much pressure head can be spent
            text: |
              The pressure may fall from atmospheric to the vapor pressure.
              $$\frac{@{pa} - @{pv}}{9.81} \approx @{sig(A, 4)}\ \text{m}$$
          - title: Share it between speed and height
            text: |
              From the surface to the crest, it has to pay for both.
              $$H = @{sig(A, 4)} - @{b} \approx @{sig(A - b, 3)}\ \text{m}$$
        takeaway: Lowering a siphon's outlet speeds up the flow, and brings its crest closer to boiling.
  - id: measuring-flow
    title: Measuring Speed and Flow
    cards:
      - title: Stop the flow to find its speed
        text: |
          A **pitot tube** faces the flow and brings it to rest, so it feels the **stagnation pressure** $p + \tfrac12\rho V^2$. A hole parallel to the flow feels only the **static pressure** $p$. Their difference gives
          $$V = \sqrt{\frac{2\,\Delta p}{\rho}}$$
          Here $\rho$ is the density of the flowing fluid. In water, 2000 Pa means 2 m/s.

          If a manometer with liquid of density $\rho_m$ shows the difference as a height $h$, then $\Delta p = (\rho_m - \rho)gh$.
      - title: Squeeze the flow to find its rate
        text: |
          A **venturi** or **orifice** meter narrows a pipe from diameter $D$ to $d$. With $\beta = d/D$, continuity and Bernoulli's equation give
          $$Q = C_dA_d\sqrt{\frac{2\,\Delta p}{\rho(1 - \beta^4)}}$$
          Here $A_d$ is the small area. The **discharge coefficient** $C_d$ is about 0.98 for a venturi, and 0.6 for an orifice, whose jet contracts further.

          So doubling the flow quadruples the reading. If the meter is not level, first remove from $\Delta p$ the part that is due to height.
    problems:
      - id: two-standpipes
        title: Two tubes on a water pipe
        skill: 5
        variants:
          - {a: 40, b: 65}
          - {a: 55, b: 95}
          - {a: 30, b: 48}
        let:
          h: (b - a) / 100
        prompt: |
          Two open tubes rise from a level water pipe. One starts flush with the wall, and the other faces upstream on the axis. Water stands in them at @{a} cm and @{b} cm above the axis. Find the speed on the axis, with $g = 9.81$ m/s².
        figures:
          - alt: Water stands at @{a} cm in a tube on the pipe wall, and at @{b} cm in a tube that bends to face the flow.
            diagram: |
              height 160
              rect 0,-0.7 9,0.7 blue fill
              arrow 0.4,0 1.9,0 orange
              line 3,0.7 3,5 gray thin
              line 6,0.7 6,5 gray thin
              line 3,0.7 3,@{round(4.4 * a / b, 2)} blue thick
              line 4.6,0 6,0 6,4.4 blue thick
              point 3,@{round(4.4 * a / b, 2)} "@{a} cm" left
              point 6,4.4 "@{b} cm" right
        choice:
          show: '@{sig(it, 3)} m/s'
          right: {value: sqrt(19.62 * h)}
          wrong:
            - value: sqrt(0.1962 * b)
              why: That treats the whole taller column as velocity head, but it includes the static pressure.
            - value: sqrt(9.81 * h)
              why: That leaves out the 2 in the velocity head $V^2/(2g)$.
            - value: sqrt(0.1962 * b) - sqrt(0.1962 * a)
              why: That takes the roots before subtracting. Subtract the heads first.
        verify: near(98.1 * a + 500 * answer^2, 98.1 * b)
        steps:
          - title: Decide what each tube feels
            text: |
              The wall tube shows the static head. The other stops the water at its mouth, so it shows the static head plus the velocity head.
          - title: Isolate the velocity head
            text: |
              It is the difference in level.
              $$\frac{V^2}{2g} = @{b / 100} - @{a / 100} = @{h}\ \text{m}$$
          - title: Solve for the speed
            text: |
              The columns are of the flowing liquid itself, so no density is needed.
              $$V = \sqrt{19.62 \times @{h}} \approx @{sig(sqrt(19.62 * h), 3)}\ \text{m/s}$$
        takeaway: A pitot column stands one velocity head above a static column.
      - id: meter-rescaled
        title: A new reading on the same meter
        skill: 6
        variants:
          - {Q: 20, a: 16, b: 36, r: 800}
          - {Q: 12, a: 25, b: 10, r: 750}
          - {Q: 35, a: 20, b: 45, r: 1200}
        let:
          k: b / a * 1000 / r
        prompt: |
          An orifice meter shows a drop of @{a} kPa when it passes @{Q} L/s of water (1000 kg/m³). It later shows @{b} kPa with a liquid of density @{r} kg/m³. If its discharge coefficient is unchanged, what is the new flow rate?
        number:
          answer: Q * sqrt(k)
          significant: 3
          unit: L/s
          slips:
            - value: Q * k
              why: That makes the flow proportional to the drop. The drop grows with the square of the flow.
            - value: Q * sqrt(b / a)
              why: That ignores the change in density, which alters the speed that a given drop produces.
        verify: near(b / (r * answer^2), a / (1000 * Q^2))
        steps:
          - title: Separate what changes from what does not
            text: |
              The areas and the coefficient are fixed, so $Q$ is proportional to $\sqrt{\Delta p/\rho}$.
          - title: Compare the quantity under the root
            text: |
              The density ratio enters upside down.
              $$\frac{@{b}}{@{a}} \times \frac{1000}{@{r}} \approx @{sig(k, 4)}$$
          - title: Scale the known flow
            text: |
              The calibration stands in for all of the geometry.
              $$@{Q}\sqrt{@{sig(k, 4)}} \approx @{sig(Q * sqrt(k), 3)}\ \text{L/s}$$
        takeaway: A constriction meter responds to density times the square of the flow rate.
      - id: true-airspeed
        title: Airspeed at altitude
        skill: 5
        kind: chain
        variants:
          - {V: 60, p: 70, T: 269}
          - {V: 50, p: 62, T: 262}
          - {V: 72, p: 80, T: 285}
        let:
          q: 0.6125 * V^2
          r: 1000 * p / (287 * T)
        prompt: |
          An airspeed indicator converts its pitot-static reading by assuming a density of 1.225 kg/m³. It shows @{V} m/s in air at @{p} kPa absolute and @{T} K. Find the true airspeed. Treat the flow as incompressible, with $R = 287$ J/(kg·K).
        number:
          answer: sqrt(2 * q / r)
          significant: 3
          unit: m/s
          slips:
            - value: V * 1.225 / r
              why: That scales by the ratio of densities, without taking its square root.
            - value: V * sqrt(r / 1.225)
              why: That corrects the wrong way. Thin air must move faster to make the same pressure.
        verify: near(answer^2 * p / (0.287 * T), 1.225 * V^2)
        steps:
          - title: Recover the pressure difference that the instrument felt
            text: |
              Undo its conversion, using the density that it assumes.
              $$0.5 \times 1.225 \times @{V}^2 \approx @{sig(q, 4)}\ \text{Pa}$$
          - title: Find the real density
            text: |
              Use the ideal gas law with the static conditions.
              $$\frac{@{1000 * p}}{287 \times @{T}} \approx @{sig(r, 4)}\ \text{kg/m}^3$$
          - title: Convert the reading again
            text: |
              The same pressure in thinner air means a higher speed.
              $$V = \sqrt{\frac{2 \times @{sig(q, 4)}}{@{sig(r, 4)}}} \approx @{sig(sqrt(2 * q / r), 3)}\ \text{m/s}$$
        takeaway: A pitot-static tube measures dynamic pressure, and gives a speed only once the density is known.
      - id: venturi-with-mercury
        title: A venturi read by a manometer
        skill: 6
        kind: chain
        variants:
          - {D: 100, d: 60, h: 0.15}
          - {D: 200, d: 100, h: 0.25}
          - {D: 100, d: 70, h: 0.12}
        let:
          B: 1 - (d / D)^4
          V: sqrt(19.62 * 12.6 * h / B)
          A: pi * (d / 2000)^2
          Q: 980 * A * V
        prompt: |
          Water flows through a level venturi that narrows from a diameter of @{D} mm to @{d} mm, with $C_d = 0.98$. A mercury manometer (SG 13.6) between the inlet and throat reads @{h} m, with water above the mercury. Find the flow rate, using $g = 9.81$ m/s².
        figures:
          - alt: A U-tube hangs from the inlet and throat of a venturi. Its mercury stands @{h} m higher on the throat side.
            diagram: |
              height 170
              polygon 0,-1 2.5,-1 4,-0.55 5,-0.55 9,-1 9,1 5,0.55 4,0.55 2.5,1 0,1 blue fill
              arrow 0.5,0 2,0 white
              line 1.5,-1 1.5,-3.2 blue
              line 4.5,-0.55 4.5,-2 blue
              polygon 1.35,-3.2 1.35,-4.1 4.65,-4.1 4.65,-2 4.35,-2 4.35,-3.8 1.65,-3.8 1.65,-3.2 orange fill
              line 1.5,-3.2 5,-3.2 gray dashed thin
              dim 4.8,-3.2 4.8,-2 "@{h} m" right
        number:
          answer: Q
          significant: 3
          unit: L/s
          slips:
            - value: Q * sqrt(B)
              why: That treats the water at the inlet as still.
            - value: Q * sqrt(13.6 / 12.6)
              why: That ignores the water column that stands opposite the raised mercury.
        verify: q = answer / 980; near(500 * ((q / (pi * d^2 / 4e6))^2 - (q / (pi * D^2 / 4e6))^2) + 9810 * h, 13600 * 9.81 * h)
        steps:
          - title: Turn the reading into a head of water
            text: |
              The mercury in one leg is partly balanced by water in the other.
              $$(13.6 - 1) \times @{h} = @{12.6 * h}\ \text{m}$$
          - title: Find the ideal speed in the throat
            text: |
              That head is the gain in $V^2/(2g)$. The inlet speed is $\beta^2$ times the throat's, with $\beta = @{d / D}$.
              $$\sqrt{\frac{19.62 \times @{12.6 * h}}{1 - @{d / D}^4}} \approx @{sig(V, 4)}\ \text{m/s}$$
          - title: Apply the throat area and the coefficient
            text: |
              The area is @{sig(A, 4)} m². In m³/s,
              $$0.98 \times @{sig(A, 4)} \times @{sig(V, 4)} \approx @{sig(Q / 1000, 3)}$$
              That is @{sig(Q, 3)} L/s.
        takeaway: A venturi's pressure drop measures the gain in velocity head, not the whole of it.
      - id: upright-venturi
        title: A venturi in a vertical pipe
        skill: 6
        kind: chain
        variants:
          - {A: 80, a: 20, z: 0.5, p: 20}
          - {A: 120, a: 60, z: 0.6, p: 15}
          - {A: 100, a: 40, z: 0.4, p: 12}
        let:
          P: 1000 * p - 9810 * z
          B: 1 - (a / A)^2
          V: sqrt(P / (500 * B))
        prompt: |
          Water (1000 kg/m³) flows **upward** through a venturi whose area narrows from @{A} cm² to @{a} cm². The throat is @{z} m above the inlet. Gauges mounted at those two levels differ by @{p} kPa. Find the flow rate, ignoring losses. Use $g = 9.81$ m/s².
        number:
          answer: V * a / 10
          significant: 3
          unit: L/s
          slips:
            - value: sqrt(2 * p / B) * a / 10
              why: That credits the whole drop to speed. The gauges would differ even with no flow.
            - value: sqrt(2 * (p + 9.81 * z) / B) * a / 10
              why: That adds the hydrostatic part, as if the throat were below the inlet.
        verify: near(p / 9.81 + (10 * answer / A)^2 / 19.62, z + (10 * answer / a)^2 / 19.62)
        steps:
          - title: Remove the part of the drop that is not due to motion
            text: |
              Climbing to the throat costs $\rho gz$ at any speed.
              $$@{1000 * p} - 9810 \times @{z} = @{P}\ \text{Pa}$$
          - title: Find the speed in the throat
            text: |
              The rest raises $\tfrac12\rho V^2$. By continuity, the inlet speed is @{a / A} of the throat's.
              $$\sqrt{\frac{@{P}}{500(1 - @{a / A}^2)}} \approx @{sig(V, 4)}\ \text{m/s}$$
          - title: Multiply by the matching area
            text: |
              The throat's speed goes with the throat's area.
              $$@{sig(V, 4)} \times @{a / 10000} \approx @{sig(V * a / 10000, 3)}\ \text{m}^3/\text{s}$$
              That is @{sig(V * a / 10, 3)} L/s.
        takeaway: Gauges at different heights include a hydrostatic difference that says nothing about the flow.
