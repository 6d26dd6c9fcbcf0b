skills:
  - Check a velocity field for continuity and rotation
  - Work with stream functions and velocity potentials
  - Solve for viscous flow between parallel plates
  - Build dimensionless groups with the pi theorem
  - Pick the dimensionless number that matters in a flow
  - Scale model results up to full size
lessons:
  - id: fields-and-potentials
    title: Fields and Potentials
    cards:
      - title: Two tests for a velocity field
        text: |
          A plane flow is **incompressible** if stretching in one direction is offset by squeezing in the other.
          $$\frac{\partial u}{\partial x} + \frac{\partial v}{\partial y} = 0$$
          Its **vorticity** is twice the rate at which a small element spins counterclockwise.
          $$\zeta = \frac{\partial v}{\partial x} - \frac{\partial u}{\partial y}$$
          If that is zero everywhere, the flow is **irrotational**. The flow $u = y^2$, $v = 0$ passes the first test, but has $\zeta = -2y$ even though its streamlines are straight.
      - title: One function for two components
        text: |
          An incompressible plane flow has a **stream function** $\psi$.
          $$u = \frac{\partial\psi}{\partial y}, \quad v = -\frac{\partial\psi}{\partial x}$$
          It is constant along each streamline. The difference between its values on two streamlines is the flow between them, per meter of depth.

          An irrotational flow has a **potential** $\phi$, with $u = \partial\phi/\partial x$ and $v = \partial\phi/\partial y$. If it is also steady and incompressible, Bernoulli's equation links **any** two points. A uniform stream with $u = 5$ has $\psi = 5y$ and $\phi = 5x$.
    problems:
      - id: four-fields
        title: Sorting four velocity fields
        skill: 1
        variants:
          - {k: 2}
          - {k: 3}
        prompt: |
          Match each plane flow to the tests that it passes.
        match:
          - left: $u = @{k}y,\ v = @{k}x$
            right: Incompressible and irrotational
            why: Neither component changes along its own direction, and the cross derivatives are equal.
          - left: $u = -@{k}y,\ v = @{k}x$
            right: Incompressible only
            why: This is a rigid rotation, with a vorticity of @{2 * k}.
          - left: $u = @{k}x,\ v = @{k}y$
            right: Irrotational only
            why: Elements swell in both directions without turning.
          - left: $u = @{k}x,\ v = @{k}x$
            right: Neither
            why: Its divergence and its vorticity both equal @{k}.
        steps:
          - title: Differentiate each component along its own direction
            text: |
              The sum $\partial u/\partial x + \partial v/\partial y$ vanishes for the two fields in which $u$ depends on $y$. For the others it is @{2 * k} and @{k}.
          - title: Differentiate each component across its direction
            text: |
              Three fields have $\partial v/\partial x = @{k}$. Only $u = @{k}y$ has the equal $\partial u/\partial y$ that cancels it.
          - title: Check the remaining field for spin
            text: |
              With $u = @{k}x$ and $v = @{k}y$, both cross derivatives are zero. So it expands, but is irrotational.
        takeaway: Derivatives along the components test continuity, and derivatives across them test rotation.
      - id: flow-between-points
        title: The flow between two points
        skill: 2
        variants:
          - {a: 2, b: 3, X: 2, Y: 3}
          - {a: 3, b: 2, X: 3, Y: 2}
          - {a: 4, b: 5, X: 2, Y: 2}
        let:
          P: a + b
          Q: a * X * Y + b * Y^2
        prompt: |
          A plane flow has the stream function $\psi = @{a}xy + @{b}y^2$, in meters and seconds. It is 0.5 m deep, normal to the plane. What volume flow rate crosses the straight line from $(1, 1)$ to $(@{X}, @{Y})$?
        number:
          answer: (Q - P) / 2
          unit: m³/s
          slips:
            - value: Q - P
              why: That is the flow for each meter of depth, but this layer is half as deep.
            - value: Q / 2
              why: That measures from the streamline through the origin, not from the one through $(1, 1)$.
        verify: near(answer, 0.5 * integrate(f(s) = (a * (1 + s * (X - 1)) + 2 * b * (1 + s * (Y - 1))) * (Y - 1) + a * (1 + s * (Y - 1)) * (X - 1), 0, 1))
        steps:
          - title: Identify the streamline through each end
            text: |
              At $(1, 1)$, we have $\psi = @{a} + @{b} = @{P}$ m²/s. At the other end,
              $$\psi = @{a * X * Y} + @{b * Y^2} = @{Q}\ \text{m}^2/\text{s}$$
          - title: Find the flow between those streamlines
            text: |
              No fluid crosses either one, so every line that joins them carries the same $@{Q} - @{P} = @{Q - P}$ m²/s.
          - title: Allow for the depth
            text: |
              That figure is for a layer 1 m deep.
              $$Q = 0.5 \times @{Q - P} = @{(Q - P) / 2}\ \text{m}^3/\text{s}$$
        takeaway: A difference in the stream function gives a flow rate with no integration.
      - id: missing-component
        title: The missing velocity component
        skill: 1
        kind: chain
        variants:
          - {a: 3, X: 2, Y: 0.5}
          - {a: 2, X: 3, Y: 0.4}
          - {a: 5, X: 4, Y: 0.2}
        prompt: |
          An incompressible plane flow above a solid wall at $y = 0$ has $u = @{a}x^2y$, in meters and seconds. Find $v$, with its sign, at $(@{X}, @{Y})$.
        number:
          answer: -a * X * Y^2
          unit: m/s
          slips:
            - value: a * X * Y^2
              why: That makes the two derivatives equal, where they must add up to zero.
            - value: -2 * a * X * Y^2
              why: That multiplies the local gradient by the height. The gradient grows from zero at the wall, so it must be integrated.
        verify: near(-answer * 0.02, integrate(f(y) = a * (X + 0.01)^2 * y, 0, Y) - integrate(g(y) = a * (X - 0.01)^2 * y, 0, Y))
        steps:
          - title: Use continuity to get one derivative
            text: |
              Stretching along $x$ must be offset along $y$.
              $$\frac{\partial v}{\partial y} = -\frac{\partial u}{\partial x} = -@{2 * a}xy$$
          - title: Integrate away from the wall
            text: |
              This gives $v = -@{a}xy^2 + f(x)$. No fluid passes through the wall, so $f(x) = 0$.
          - title: Evaluate at the point
            text: |
              Fluid moves toward the wall to feed the quickening flow along it.
              $$-@{a} \times @{X} \times @{Y}^2 = @{-a * X * Y^2}\ \text{m/s}$$
        takeaway: Continuity and one boundary condition determine the second component of a plane flow.
      - id: irrotational-stream-function
        title: A stream function with no spin
        skill: 1
        kind: chain
        variants:
          - {a: 6}
          - {a: 15}
          - {a: 12}
        prompt: |
          For what constant $k$ is the flow with this stream function irrotational?
          $$\psi = @{a}x^2y + ky^3$$
        choice:
          show: '$k = @{it}$'
          right: {value: -a / 3}
          wrong:
            - value: a / 3
              why: That drops the minus sign in $v = -\partial\psi/\partial x$.
            - value: -2 * a / 3
              why: That differentiates $3ky^2$ without the factor 2.
            - value: '0'
              text: Any value of $k$
              why: A stream function guarantees continuity, but says nothing about rotation.
        verify: S(x, y) = a * x^2 * y + answer * y^3; near(S(2, 1) + S(0, 1) + S(1, 2) + S(1, 0), 4 * S(1, 1))
        steps:
          - title: Find the velocity components
            text: |
              Use $u = \partial\psi/\partial y$ and $v = -\partial\psi/\partial x$.
              $$u = @{a}x^2 + 3ky^2, \quad v = -@{2 * a}xy$$
          - title: Form the vorticity
            text: |
              It is $\partial v/\partial x - \partial u/\partial y$.
              $$\zeta = -@{2 * a}y - 6ky$$
          - title: Make it vanish everywhere
            text: |
              Both terms are multiples of $y$, so one constant can cancel them at every point.
              $$k = -\frac{@{2 * a}}{6} = @{-a / 3}$$
        takeaway: A flow is irrotational when its stream function satisfies Laplace's equation.
      - id: pressure-from-potential
        title: Pressure from a velocity potential
        skill: 2
        kind: chain
        variants:
          - {a: 2, b: 3, X: 1, Y: 2, p: 150}
          - {a: 1.5, b: 4, X: 2, Y: 1, p: 120}
          - {a: 3, b: 2, X: 0.5, Y: 1.5, p: 90}
        let:
          u: 2 * a * X + b
          v: -2 * a * Y
          S: u^2 + v^2
        prompt: |
          Water (1000 kg/m³) flows steadily in a horizontal plane. In meters and seconds, its velocity is the gradient of
          $$\phi = @{a}(x^2 - y^2) + @{b}x$$
          The pressure at the origin is @{p} kPa. Find the pressure at $(@{X}, @{Y})$.
        number:
          answer: p - (S - b^2) / 2
          unit: kPa
          slips:
            - value: p - S / 2
              why: That treats the origin as a stagnation point, but the water moves at @{b} m/s there.
            - value: p - (u^2 - b^2) / 2
              why: That leaves the $y$-component out of the speed.
        verify: near(answer, p - integrate(f(x) = (2 * a * x + b) * 2 * a, 0, X) - integrate(g(y) = 4 * a^2 * y, 0, Y))
        steps:
          - title: Differentiate to get the velocity
            text: |
              Each component is the slope of $\phi$ in its own direction.
              $$u = @{2 * a}x + @{b}, \quad v = -@{2 * a}y$$
          - title: Find the squared speed at both points
            text: |
              At the origin it is @{b^2} m²/s². At the other point,
              $$V^2 = @{u}^2 + @{v}^2 = @{S}$$
          - title: Link the points by Bernoulli's equation
            text: |
              The flow is irrotational, so they need not share a streamline. In kilopascals, $\tfrac12\rho V^2$ is half of $V^2$.
              $$@{p} - \frac{@{S} - @{b^2}}{2} = @{p - (S - b^2) / 2}\ \text{kPa}$$
        takeaway: In steady potential flow, one Bernoulli constant serves the whole field.
  - id: viscous-flow-and-groups
    title: Viscous Flow and Pi Groups
    cards:
      - title: Navier-Stokes between plates
        text: |
          In steady, fully developed laminar flow between level plates, nothing accelerates. Pressure balances viscosity, and the Navier-Stokes equation reduces to
          $$\mu\,\frac{d^2u}{dy^2} = \frac{dp}{dx}$$
          Integrate twice, and make the fluid stick to each plate. If the plate at $y = 0$ is fixed and the one at $y = h$ moves at $U$,
          $$u = \frac{Uy}{h} - \frac{y(h - y)}{2\mu}\,\frac{dp}{dx}$$
          This is a straight line plus a parabola. The flow for each meter of width is
          $$q = \frac{Uh}{2} - \frac{h^3}{12\mu}\,\frac{dp}{dx}$$
      - title: Fewer variables, with no units
        text: |
          The **pi theorem** says that a law linking $n$ variables, built from $k$ independent dimensions, can be written with $n - k$ dimensionless groups. If there is only one group, it must be a constant.

          To build a group, choose powers that cancel mass M, length L and time T. Density is $ML^{-3}$, viscosity is $ML^{-1}T^{-1}$, and force is $MLT^{-2}$.

          For a drag force $F$, dividing by $\rho$ cancels mass, and dividing by $V^2$ cancels time. An area is left, so the group is $F/(\rho V^2D^2)$.
    problems:
      - id: torque-group
        title: A dimensionless group for a mixer
        skill: 4
        variants:
          - {what: shaft power, l: 2, t: 3, un: watts}
          - {what: shaft torque, l: 2, t: 2, un: newton-meters}
          - {what: axial thrust, l: 1, t: 2, un: newtons}
        prompt: |
          The @{what} $X$ of a mixer depends on the liquid's density $\rho$, the angular speed $\omega$ and the blade diameter $D$. Which group is dimensionless?
        choice:
          show: '$X/(\rho\,\omega^@{it[1]}D^@{it[2]})$'
          right: {value: '[t, l + 3]'}
          wrong:
            - value: '[t, l + 3 - t]'
              why: That treats $\omega$ as a speed in m/s, but an angular speed holds no length.
            - value: '[l + 3, t]'
              why: That swaps the two exponents. Only $\omega$ can cancel time.
            - value: '[t, l + 2]'
              why: That takes density as mass per area, which leaves one length uncanceled.
        verify: '[1, l, -t] - [1, -3, 0] - answer[1] * [0, 0, -1] - answer[2] * [0, 1, 0] == [0, 0, 0]'
        steps:
          - title: Write the dimensions of the quantity
            text: |
              It is measured in @{un}, so it has mass to the power 1, length to the power @{l} and time to the power $-@{t}$.
          - title: Cancel the mass
            text: |
              Only the density, $ML^{-3}$, can do that. So $X/\rho$ has the dimensions $L^@{l + 3}T^{-@{t}}$.
          - title: Cancel the time and the length
            text: |
              The angular speed is $T^{-1}$, so divide by $\omega^@{t}$. Then divide by $D^@{l + 3}$.
        takeaway: Cancel first the dimensions that only one variable can supply.
      - id: leak-through-slot
        title: Leakage through a narrow slot
        skill: 3
        variants:
          - {h: 0.2, b: 50, L: 40, p: 600, mu: 0.05}
          - {h: 0.1, b: 80, L: 20, p: 900, mu: 0.04}
          - {h: 0.3, b: 60, L: 50, p: 400, mu: 0.08}
        let:
          G: 1e6 * p / L
          U: G * (h / 1000)^2 / (8 * mu)
          Q: 2 / 3 * U * h * b
        prompt: |
          Oil with $\mu = @{mu}$ Pa·s leaks between fixed parallel walls @{h} mm apart. The slot is @{b} mm wide and @{L} mm long in the flow direction, and the pressure falls by @{p} kPa along it. Find the leakage, for fully developed laminar flow.
        number:
          answer: Q
          significant: 3
          unit: mL/s
          slips:
            - value: 1.5 * Q
              why: That gives the whole gap the speed of its center.
            - value: 0.75 * Q
              why: That takes the mean as half of the peak, which holds in a round pipe but not in a slot.
        verify: near(answer, integrate(f(y) = b * p / L / (2 * mu) * y * (h - y), 0, h))
        steps:
          - title: Find the pressure gradient
            text: |
              In developed flow, the pressure falls evenly. In Pa/m, the size of the gradient is
              $$G = \frac{@{1000 * p}}{@{L / 1000}} = @{sci(G, 2)}$$
          - title: Find the mean speed
            text: |
              With both walls fixed, the profile is a parabola whose mean is $Gh^2/(12\mu)$. In m/s,
              $$\frac{@{sci(G, 2)} \times @{h / 1000}^2}{12 \times @{mu}} \approx @{sig(2 * U / 3, 4)}$$
          - title: Multiply by the open area
            text: |
              The area is @{h * b} mm², and 1 m/s through 1 mm² is 1 mL/s.
              $$@{sig(2 * U / 3, 4)} \times @{h * b} \approx @{sig(Q, 3)}\ \text{mL/s}$$
        takeaway: Laminar leakage grows with the cube of the gap.
      - id: wobbling-drop
        title: The period of a wobbling drop
        skill: 4
        kind: chain
        variants:
          - {T: 8, k: 2, r: 0.8, s: 0.3}
          - {T: 23, k: 0.5, r: 13.5, s: 6.6}
          - {T: 3, k: 3, r: 0.7, s: 0.28}
        let:
          F: r * k^3 / s
        prompt: |
          The period of a drop's small wobbles depends only on its diameter, density and surface tension (a force per length). One drop has a period of @{T} ms. Another has @{k} times its diameter, @{r} times its density and @{s} times its surface tension. Find that drop's period.
        number:
          answer: T * sqrt(F)
          significant: 3
          unit: ms
          slips:
            - value: T * F
              why: That scales the period by the factor that belongs to its square.
            - value: T * sqrt(r * k^2 / s)
              why: That gives surface tension the dimensions of a pressure.
        verify: x = inv([[0, 1, 1], [1, -3, 0], [0, 0, -2]]) * [0, 0, 1]; near(answer, T * k^x[1] * r^x[2] * s^x[3])
        steps:
          - title: Count the dimensionless groups
            text: |
              Four variables and three dimensions leave one group, which must be the same for every drop.
          - title: Build the group
            text: |
              Surface tension is $MT^{-2}$, so $\sigma t^2$ is a mass. So is $\rho D^3$.
              $$\frac{\sigma t^2}{\rho D^3} = \text{constant}$$
          - title: Scale the period
            text: |
              It follows that $t$ goes as $\sqrt{\rho D^3/\sigma}$.
              $$@{T}\sqrt{\frac{@{r} \times @{k}^3}{@{s}}} \approx @{sig(T * sqrt(F), 3)}\ \text{ms}$$
        takeaway: When there is only one dimensionless group, a single measurement fixes the whole law.
      - id: stress-free-wall
        title: When the flow at a wall reverses
        skill: 3
        kind: chain
        variants:
          - {U: 2, h: 5, mu: 0.2}
          - {U: 1.5, h: 2, mu: 0.1}
          - {U: 0.8, h: 4, mu: 0.5}
        let:
          G: 2000 * mu * U / h^2
        prompt: |
          A plate slides at @{U} m/s, @{h} mm above a fixed plate, over oil with $\mu = @{mu}$ Pa·s. The flow is laminar and fully developed, and the pressure rises in the direction of motion. Above what pressure gradient does the oil next to the fixed plate flow backward?
        number:
          answer: G
          significant: 3
          unit: kPa/m
          slips:
            - value: 3 * G
              why: That stops the net flow. The oil near the fixed plate reverses well before then.
            - value: 2 * G
              why: That brings the middle of the gap to rest, when the whole lower half is already flowing backward.
        verify: near(U, ode(f(t, z) = [z[2], 1000 * answer / mu], 0, [0, 0], h / 1000)[1], 1e-5)
        steps:
          - title: Write the velocity profile
            text: |
              With $G = dp/dx$, the plate drags the oil forward while the pressure pushes it back.
              $$u = \frac{Uy}{h} - \frac{G\,y(h - y)}{2\mu}$$
          - title: Find its slope at the fixed plate
            text: |
              The speed is zero at the plate, so the sign of the slope decides which way the nearby oil moves.
              $$\frac{du}{dy} = \frac{U}{h} - \frac{Gh}{2\mu}$$
          - title: Set that slope to zero
            text: |
              This gives $G = 2\mu U/h^2$.
              $$\frac{2 \times @{mu} \times @{U}}{@{h / 1000}^2} = @{1000 * G}\ \text{Pa/m}$$
              That is @{G} kPa/m.
        takeaway: Backflow begins when a rising pressure brings the wall shear stress to zero.
      - id: belt-in-closed-gap
        title: A belt dragging oil toward a dead end
        skill: 3
        kind: chain
        variants:
          - {U: 0.5, h: 2, mu: 0.3}
          - {U: 1.2, h: 3, mu: 0.1}
          - {U: 0.9, h: 1.5, mu: 0.2}
        let:
          T: 1000 * mu * U / h
        prompt: |
          A belt moves at @{U} m/s across the top of a long, shallow recess, @{h} mm deep and full of oil with $\mu = @{mu}$ Pa·s. Both ends of the recess are sealed. Find the shear stress on the belt far from the ends, for laminar flow.
        figures:
          - alt: A belt moves to the right over a long, shallow pocket of oil that is closed at both ends.
            diagram: |
              height 100
              rect 0,0 9,1.2 "oil" orange fill
              ground 0,0 9,0
              line -0.7,1.25 9.7,1.25 white thick
              arrow 3.3,1.8 5.7,1.8 "@{U} m/s" blue mid above
        number:
          answer: 4 * T
          significant: 3
          unit: Pa
          slips:
            - value: T
              why: That uses a straight profile, which would carry oil through the sealed end.
            - value: 2 * T
              why: That is the size of the stress on the floor of the recess.
        verify: c = inv([[h, h^2], [h^2 / 2, h^3 / 3]]) * [U, 0]; near(answer, 1000 * mu * (c[1] + 2 * c[2] * h))
        steps:
          - title: Decide what the sealed ends require
            text: |
              The net flow is zero. Pressure builds toward the far end until it returns all the oil that the belt drags along.
              $$\frac{Uh}{2} = \frac{h^3}{12\mu}\,\frac{dp}{dx}$$
              So $dp/dx = 6\mu U/h^2$.
          - title: Find the stress at the belt
            text: |
              Differentiate the profile at $y = h$. The return flow steepens it there.
              $$\tau = \frac{\mu U}{h} + \frac{h}{2}\,\frac{dp}{dx} = \frac{4\mu U}{h}$$
          - title: Evaluate it
            text: |
              This is four times the stress in a gap with open ends.
              $$\frac{4 \times @{mu} \times @{U}}{@{h / 1000}} = @{4 * T}\ \text{Pa}$$
        takeaway: When the flow rate is fixed by the ends, it is the pressure gradient that adjusts.
  - id: models-and-prototypes
    title: Models and Prototypes
    cards:
      - title: Each number weighs inertia against a rival
        text: |
          A dimensionless number compares the fluid's inertia with one other effect. For the first three below, a very large value means that the rival is weak.

          | Number | Formula | Rival |
          |---|---|---|
          | Reynolds | $VL/\nu$ | Viscosity |
          | Froude | $V/\sqrt{gL}$ | Gravity |
          | Weber | $\rho V^2L/\sigma$ | Surface tension |
          | Mach | $V/c$ | Elasticity |

          Here $\nu = \mu/\rho$, and $c$ is the speed of sound. Gravity shapes a flow that has a free surface. Compressibility matters above a Mach number of about 0.3.
      - title: Match the number, then scale
        text: |
          A model of the same shape behaves like the full-size **prototype** if the governing number is the same for both. That fixes the ratio of speeds.

          Everything else follows. Times scale as $L/V$, flow rates as $VL^2$, and forces as $\rho V^2L^2$.

          A harbor model at 1:100 must match the Froude number, so its speeds are $\sqrt{1/100} = 0.1$ of the real ones. A 12 s wave then takes 1.2 s. Its Reynolds number is far too low, so any friction must be corrected separately.
    problems:
      - id: governing-number
        title: The number to match in four tests
        skill: 5
        prompt: |
          Match each study to the number that its model most needs to reproduce.
        match:
          - left: Waves made by a bridge pier in a flood
            right: Froude
            why: Gravity pulls the raised surface back down.
          - left: Drag on a slow, deeply submerged probe
            right: Reynolds
            why: With no free surface nearby, only viscosity competes with inertia.
          - left: Breakup of a fine water spray
            right: Weber
            why: Surface tension is what holds each small drop together.
          - left: Shock waves on an airliner's wing
            right: Mach
            why: Shocks arise from the compressibility of the air.
        steps:
          - title: Look for a liquid surface that deforms
            text: |
              The flood and the spray each have one. Gravity controls a large, gently curved surface, and surface tension controls a tiny, sharply curved one.
          - title: Look for speeds near that of sound
            text: |
              Only the wing has them, so only there does density change.
          - title: See what is left for the remaining flow
            text: |
              The probe makes no waves, drops or shocks. Its drag depends on its boundary layer, and so on viscosity.
        takeaway: Choose the number that contains the force that shapes the effect you are studying.
      - id: both-numbers
        title: Matching two numbers at once
        skill: 5
        kind: chain
        variants:
          - {k: 4, nu: 320}
          - {k: 9, nu: 540}
          - {k: 16, nu: 960}
        prompt: |
          Heavy oil with a kinematic viscosity of @{nu} mm²/s sloshes in a tank. Both gravity waves and viscous damping matter. What kinematic viscosity should the liquid in a 1:@{k} model have?
        choice:
          show: '@{sig(it, 3)} mm²/s'
          right: {value: nu / k^1.5}
          wrong:
            - value: nu / k
              why: That keeps the full-size speed, which would not match the Froude number.
            - value: nu / sqrt(k)
              why: That allows for the lower speed but not for the smaller size.
            - value: nu / k^2
              why: That scales speed in proportion to length. Gravity waves need its square root.
        verify: v = answer / nu * k; near(v^2 / (9.81 / k), 1 / 9.81)
        steps:
          - title: Let the waves fix the speed
            text: |
              Gravity is the same for both, so equal Froude numbers make the model slower by a factor of $\sqrt{@{k}} = @{sqrt(k)}$.
          - title: See what that does to the Reynolds number
            text: |
              The product $VL$ is smaller by a factor of $@{sqrt(k)} \times @{k} = @{k^1.5}$.
          - title: Restore it with the viscosity
            text: |
              To keep $VL/\nu$, the viscosity must fall by the same factor.
              $$\frac{@{nu}}{@{k^1.5}} = @{nu / k^1.5}\ \text{mm}^2/\text{s}$$
        takeaway: A small model cannot match both the Froude and Reynolds numbers with the original liquid.
      - id: spillway-model
        title: The flow for a spillway model
        skill: 6
        variants:
          - {k: 25, Q: 400}
          - {k: 36, Q: 1500}
          - {k: 49, Q: 900}
        prompt: |
          A dam's spillway must pass @{Q} m³/s. What flow rate reproduces this flood on a 1:@{k} model? Viscosity and surface tension are negligible in both.
        number:
          answer: 1000 * Q / k^2.5
          significant: 3
          unit: L/s
          slips:
            - value: 1000 * Q / k^3
              why: That scales the volume but not the time, which is also shorter in the model.
            - value: 1000 * Q / k^2
              why: That scales the area but keeps the full-size speed.
        verify: near((answer / 1000 / (20 / k * 3 / k)) / sqrt(9.81 * 3 / k), (Q / 60) / sqrt(9.81 * 3))
        steps:
          - title: Choose the number that fixes the speed
            text: |
              Gravity drives this free-surface flow, so match the Froude number. Speeds shrink by $\sqrt{@{k}} = @{sqrt(k)}$.
          - title: Combine the scales of speed and area
            text: |
              A flow rate is their product, so it shrinks by
              $$@{sqrt(k)} \times @{k}^2 = @{k^2.5}$$
          - title: Scale the flood down
            text: |
              Convert to liters as you divide.
              $$\frac{@{Q} \times 1000}{@{k^2.5}} \approx @{sig(1000 * Q / k^2.5, 3)}\ \text{L/s}$$
        takeaway: Under Froude scaling, flow rate goes as length to the power 2.5.
      - id: water-tunnel-drag
        title: Air drag from a test in water
        skill: 6
        kind: chain
        variants:
          - {k: 10, V: 6, F: 200}
          - {k: 5, V: 9, F: 90}
          - {k: 20, V: 6, F: 650}
        let:
          W: V * k / 15
          r: 0.0012 * 225
        prompt: |
          A balloon will be moored in a @{V} m/s wind. A 1:@{k} model is tested deep in a water tunnel at the dynamically similar speed, and feels a drag of @{F} N. Find the drag on the balloon.

          | Fluid | $\rho$ (kg/m³) | $\nu$ (mm²/s) |
          |---|---|---|
          | Air | 1.2 | 15 |
          | Water | 1000 | 1.0 |
        number:
          answer: F * r
          significant: 3
          unit: N
          slips:
            - value: F * 0.0012 * k^2
              why: That assumes the model runs at the wind's speed, which would not match the Reynolds number.
            - value: F * 225
              why: That allows for size and speed, but not for the lower density of air.
        verify: w = root(f(u) = u / k / 1e-6 - V / 15e-6, 0, 50); C = F / (500 * w^2 / k^2); near(answer, C * 0.6 * V^2, 1e-5)
        steps:
          - title: Find the speed of the test
            text: |
              With no free surface, match $VL/\nu$. The model is @{k} times smaller, in a fluid with a fifteenth of the kinematic viscosity.
              $$V_m = \frac{@{V} \times @{k}}{15} = @{W}\ \text{m/s}$$
          - title: Find the ratio of the forces
            text: |
              The drag coefficients are now equal, so force goes as $\rho V^2L^2$.
              $$\frac{1.2}{1000} \times \left(\frac{@{V}}{@{W}}\right)^2 \times @{k}^2 = @{r}$$
          - title: Scale the measured drag
            text: |
              The full-size balloon feels less force than its small model.
              $$@{r} \times @{F} \approx @{sig(F * r, 3)}\ \text{N}$$
        takeaway: At equal Reynolds numbers, the ratio of forces depends only on the two fluids.
      - id: ship-resistance
        title: A ship's drag from a towing tank
        skill: 6
        kind: chain
        variants:
          - {k: 25, V: 2, S: 4, F: 40, a: 0.003, b: 0.0016}
          - {k: 36, V: 1.5, S: 6, F: 30, a: 0.0032, b: 0.0015}
          - {k: 16, V: 2, S: 3, F: 36, a: 0.0033, b: 0.0018}
        let:
          q: 500 * V^2 * S
          W: F - a * q
          T: W + b * q
        prompt: |
          A 1:@{k} ship model with @{S} m² of wetted area has a total drag of @{F} N at @{V} m/s. Friction accounts for $C_f \cdot \tfrac12\rho V^2$ times the wetted area, and waves for the rest. The model has $C_f = @{a}$, and the ship has $C_f = @{b}$. Find the ship's drag at the same Froude number, with $\rho = 1000$ kg/m³ for both.
        number:
          answer: T * k^3 / 1000
          significant: 3
          unit: kN
          slips:
            - value: F * k^3 / 1000
              why: That scales up the model's friction too, although the ship's coefficient is lower.
            - value: W * k^3 / 1000
              why: That is the wave drag alone. The ship has friction of its own.
        verify: near(1000 * answer / (500 * (V * sqrt(k))^2 * S * k^2) - b, F / (500 * V^2 * S) - a)
        steps:
          - title: Split the model's drag into its two parts
            text: |
              For the model, $\tfrac12\rho V^2$ times the area is @{q} N. Taking away the friction leaves the wave drag.
              $$@{F} - @{a} \times @{q} = @{W}\ \text{N}$$
          - title: Scale the part that the Froude number governs
            text: |
              The squared speed grows by @{k} and the area by $@{k}^2$, for a factor of @{k^3}. So the ship's wave drag is @{sig(W * k^3 / 1000, 4)} kN.
          - title: Work out the ship's own friction
            text: |
              Use the same factor, but the ship's coefficient. In kilonewtons,
              $$\frac{@{b} \times @{q} \times @{k^3}}{1000} \approx @{sig(b * q * k^3 / 1000, 4)}$$
          - title: Add the two parts
            text: |
              Both resist the full-size hull.
              $$@{sig(W * k^3 / 1000, 4)} + @{sig(b * q * k^3 / 1000, 4)} \approx @{sig(T * k^3 / 1000, 3)}\ \text{kN}$$
        takeaway: Scale up only the part of a force whose governing number the model has matched.
