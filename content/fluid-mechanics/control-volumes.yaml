skills:
  - Track a changing level with a mass balance
  - Find the force of a jet on a fixed or moving vane
  - Find the force that holds a nozzle or bend
  - Get torque from a change in angular momentum
  - Balance energy with pumps, turbines and losses
  - Read energy and hydraulic grade lines
lessons:
  - id: mass-and-jets
    title: Mass Balances and Jets
    cards:
      - title: Storage is inflow minus outflow
        text: |
          A **control volume** is a region that fluid passes through. Whatever mass enters and does not leave is stored. For a liquid whose free surface has the area $A_s$,
          $$A_s\frac{dh}{dt} = Q_\text{in} - Q_\text{out}$$
          A net inflow of 0.006 m³/s under a surface of 2 m² raises it by 3 mm/s.

          An ideal jet of area $a$, a depth $h$ below the surface, takes out $a\sqrt{2gh}$. Since that changes with the level, finding a draining time needs an integral.
      - title: Force changes the flow of momentum
        text: |
          In steady flow, the net force **on the fluid** equals the momentum leaving per second minus that entering. With the mass flow $\dot m = \rho AV$,
          $$\sum F_x = \dot m(u_\text{out} - u_\text{in})$$
          The fluid pushes back equally. A jet of 3 kg/s at 10 m/s that spreads sideways over a wall pushes it with 30 N.

          A smooth vane turns a jet without changing its speed **relative to the vane**. If a single vane moves steadily, use that relative speed for both the mass flow and the velocities.
        figures:
          - alt: A jet strikes a wall squarely and spreads up and down along it. A dashed control volume surrounds the impact.
            diagram: |
              height 130
              ground 5,-2 5,2 right
              arrow 0,0 4.5,0 "V" blue thick tail above
              arrow 4.7,0.2 4.7,2 blue
              arrow 4.7,-0.2 4.7,-2 blue
              rect 3,-1.3 5,1.3 gray dashed
    problems:
      - id: rising-level
        title: How fast a tank fills
        skill: 1
        variants:
          - {D: 1.5, Q: 20, d: 60, V: 3}
          - {D: 2, Q: 35, d: 80, V: 2.5}
          - {D: 1.2, Q: 15, d: 50, V: 4}
        let:
          q: 1000 * V * pi * (d / 2000)^2
          A: pi * D^2 / 4
        prompt: |
          An upright cylindrical tank of diameter @{D} m receives @{Q} L/s of water. At the same time, water leaves at @{V} m/s through a pipe of bore @{d} mm. How fast is the level rising?
        number:
          answer: (Q - q) / A
          significant: 3
          unit: mm/s
          slips:
            - value: Q / A
              why: That stores all of the inflow, although some is leaving.
            - value: (Q - q) / (4 * A)
              why: That uses the tank's diameter as its radius.
        verify: near(pi / 4 * (answer / 1000 * D^2 + V * (d / 1000)^2), Q / 1000)
        steps:
          - title: Express the outflow as a flow rate
            text: |
              Multiply its speed by the pipe's area. In m³/s,
              $$@{V} \times \pi \times @{d / 2000}^2 \approx @{sig(q / 1000, 4)}$$
          - title: Find the rate of storage
            text: |
              The tank keeps the difference.
              $$@{Q} - @{fix(q, 3)} = @{fix(Q - q, 3)}\ \text{L/s}$$
          - title: Spread it over the surface
            text: |
              The surface has an area of @{sig(A, 4)} m², and one liter on a square meter is one millimeter deep.
              $$\frac{@{fix(Q - q, 3)}}{@{sig(A, 4)}} \approx @{sig((Q - q) / A, 3)}\ \text{mm/s}$$
        takeaway: A level moves at the net inflow divided by the area of the free surface.
      - id: four-vanes
        title: One jet on four vanes
        skill: 2
        variants:
          - {m: 4, V: 20}
          - {m: 6, V: 10}
        prompt: |
          A jet carries @{m} kg/s at @{V} m/s onto a fixed, frictionless vane. Match the angle through which the jet is turned to the force on the vane **along the jet's original direction**.
        match:
          - left: 60°
            right: '@{m * V / 2} N'
            why: The water keeps half of its forward velocity.
          - left: 90°
            right: '@{m * V} N'
            why: The water loses exactly its forward velocity.
          - left: 120°
            right: '@{1.5 * m * V} N'
            why: The water is stopped, and then sent back with half of its speed.
          - left: 180°
            right: '@{2 * m * V} N'
            why: Reversing the water changes its velocity by twice its speed.
        steps:
          - title: Find the momentum arriving each second
            text: |
              It is the mass flow times the speed.
              $$\dot mV = @{m} \times @{V} = @{m * V}\ \text{N}$$
          - title: Subtract the forward momentum that leaves
            text: |
              The speed is unchanged, but only $V\cos\theta$ of it points forward.
              $$F_x = \dot mV(1 - \cos\theta)$$
          - title: Evaluate the factor for each vane
            text: |
              For 60°, 90°, 120° and 180°, it is 0.5, 1, 1.5 and 2.
        takeaway: Turning a jet right around pushes twice as hard as stopping it.
      - id: hovering-plate
        title: A plate held up by a jet
        skill: 2
        kind: chain
        variants:
          - {m: 3, V: 10, M: 2}
          - {m: 5, V: 12, M: 4.5}
          - {m: 2, V: 8, M: 1.2}
        let:
          W: M * 9.81 / m
        prompt: |
          A nozzle shoots @{m} kg/s of water straight up at @{V} m/s. The jet holds up a guided flat plate of mass @{M} kg, and leaves it horizontally. How high above the nozzle does the plate hover? Ignore friction and the weight of water touching the plate, and use $g = 9.81$ m/s².
        number:
          answer: (V^2 - W^2) / 19.62
          significant: 3
          unit: m
          slips:
            - value: V^2 / 19.62
              why: That is the top of the free jet, where it has no momentum left to hold anything.
            - value: (V - W)^2 / 19.62
              why: That squares the difference of the speeds. Height comes from the difference of their squares.
        verify: near(answer, root(f(z) = m * sqrt(abs(V^2 - 19.62 * z)) - M * 9.81, 0, V^2 / 19.62), 1e-5)
        steps:
          - title: Find how fast the water must be moving at the plate
            text: |
              The jet widens as it slows, so its mass flow is unchanged. Losing all of its upward momentum must carry the weight.
              $$V_p = \frac{@{M} \times 9.81}{@{m}} \approx @{sig(W, 4)}\ \text{m/s}$$
          - title: Relate the jet's speed to its height
            text: |
              The pressure is atmospheric all the way, so Bernoulli's equation gives
              $$V_p^2 = V^2 - 2gh$$
          - title: Solve for the height
            text: |
              Any lower, and the jet would push the plate back up.
              $$h = \frac{@{V}^2 - @{sig(W, 4)}^2}{19.62} \approx @{sig((V^2 - W^2) / 19.62, 3)}\ \text{m}$$
        takeaway: A rising jet keeps its mass flow but loses momentum, so it pushes less the higher it goes.
      - id: retreating-vane
        title: Power delivered to a moving vane
        skill: 2
        kind: chain
        variants:
          - {A: 20, V: 30, U: 10, a: 120}
          - {A: 15, V: 24, U: 9, a: 135}
          - {A: 30, V: 20, U: 6, a: 110}
        let:
          W: V - U
          m: A * W / 10
          F: m * W * (1 - cosd(a))
        prompt: |
          A water jet (1000 kg/m³) of area @{A} cm² moves at @{V} m/s. It strikes a single smooth vane that moves the same way at a steady @{U} m/s. Seen from the vane, the jet is turned through @{a}°. Find the power delivered to the vane.
        figures:
          - alt: A jet at @{V} m/s enters a curved vane that turns it up and back through @{a} degrees. The vane moves away from the nozzle at @{U} m/s.
            diagram: |
              height 150
              arrow -4.5,-1.3 -0.1,-1.3 "@{V} m/s" blue thick mid above
              arc 0,0 1.5 -90..@{a - 90} white thick
              arc 0,0 1.3 -90..@{a - 90} blue
              arrow 1.3<@{a - 90} angle=@{a} length=1.4 blue
              arrow 1.9,-0.4 3.8,-0.4 "@{U} m/s" orange mid above
        number:
          answer: F * U / 1000
          significant: 3
          unit: kW
          slips:
            - value: F * U / 1000 * V / W
              why: That uses the nozzle's whole mass flow, but some of it only lengthens the jet behind a single vane.
            - value: F * U / 1000 * V^2 / W^2
              why: That uses the force on a vane at rest.
        verify: out = [U + (V - U) * cosd(a), (V - U) * sind(a)]; near(1000 * answer, A / 10 * (V - U) * (V^2 - dot(out, out)) / 2)
        steps:
          - title: Ride along with the vane
            text: |
              The water arrives at $@{V} - @{U} = @{W}$ m/s, so the mass that reaches the vane is
              $$1000 \times @{A / 10000} \times @{W} = @{m}\ \text{kg/s}$$
          - title: Find the force along the motion
            text: |
              The relative velocity keeps its size, and its forward part drops by
              $$@{W}(1 - \cos(@{a}^\circ)) \approx @{sig(F / m, 4)}\ \text{m/s}$$
              So the force is $@{m} \times @{sig(F / m, 4)} \approx @{sig(F, 4)}$ N.
          - title: Multiply by the speed of the vane
            text: |
              The sideways force does no work.
              $$@{sig(F, 4)} \times @{U} \approx @{sig(F * U, 3)}\ \text{W}$$
              That is @{sig(F * U / 1000, 3)} kW.
        takeaway: For a single moving vane, the relative speed sets both the mass caught and its change in velocity.
      - id: draining-time
        title: The time for a level to fall
        skill: 1
        kind: chain
        variants:
          - {A: 2, a: 20, H: 4, h: 1}
          - {A: 1.5, a: 12, H: 2.25, h: 0.25}
          - {A: 3, a: 50, H: 6.25, h: 1}
        let:
          r: 10000 * A / a
          T: 2 * r * (sqrt(H) - sqrt(h)) / sqrt(19.62)
        prompt: |
          An open tank with a constant cross section of @{A} m² drains through its floor in an ideal jet of area @{a} cm². How long does the depth take to fall from @{H} m to @{h} m? Use $g = 9.81$ m/s².
        number:
          answer: T
          significant: 3
          unit: s
          slips:
            - value: r * (H - h) / sqrt(19.62 * H)
              why: That keeps the starting outflow, but the jet slows as the level drops.
            - value: 2 * r * sqrt(H - h) / sqrt(19.62)
              why: That takes the root of the difference in depth, where the integral gives a difference of roots.
        verify: near(h, ode(f(t, y) = -a / 10000 / A * sqrt(19.62 * abs(y)), 0, H, answer), 1e-4)
        steps:
          - title: Write the mass balance at a general depth
            text: |
              The jet's speed is $\sqrt{2gh}$, and the tank's area is @{r} times the jet's.
              $$@{r}\,\frac{dh}{dt} = -\sqrt{2gh}$$
          - title: Separate the variables and integrate
            text: |
              The integral of $h^{-1/2}$ is $2\sqrt{h}$.
              $$t = \frac{@{2 * r}\,(\sqrt{h_1} - \sqrt{h_2})}{\sqrt{2g}}$$
          - title: Put in the two depths
            text: |
              Their square roots are @{sqrt(H)} and @{sqrt(h)}.
              $$t = \frac{@{2 * r} \times @{sqrt(H) - sqrt(h)}}{\sqrt{19.62}} \approx @{sig(T, 3)}\ \text{s}$$
        takeaway: In a straight-sided tank that drains freely, the square root of the depth falls at a steady rate.
  - id: bends-and-rotors
    title: Bends, Nozzles and Rotors
    cards:
      - title: Pressure acts where you cut a pipe
        text: |
          Draw the control volume around a fitting, cutting through its pipes. At each cut, the **gauge** pressure pushes inward with the force $pA$. A free jet has none.

          The flow of momentum acts like one more inward push, $\dot mV$, at inlets and outlets alike. So each opening loads the fitting with
          $$pA + \dot mV$$
          directed into it. Add these as vectors, and the anchor must resist the total. An opening of 0.01 m² at 50 kPa, passing 20 kg/s at 2 m/s, contributes $500 + 40 = 540$ N.
      - title: Torque changes the swirl
        text: |
          The torque on the fluid in a rotor equals the change in its flow of angular momentum.
          $$T = \dot m(r_2V_{t2} - r_1V_{t1})$$
          Here $V_t$ is the tangential velocity **seen from the ground**: the rotor's own speed $\omega r$, plus the tangential part of the velocity relative to the rotor. The power is $T\omega$.

          If 10 kg/s enters on the axis and leaves at a radius of 0.2 m with $V_t = 8$ m/s, the torque is $10 \times 0.2 \times 8 = 16$ N·m.
    problems:
      - id: turbine-torque
        title: Torque on a turbine runner
        skill: 4
        variants:
          - {m: 800, R: 0.6, V: 15, a: 20, r: 0.3, w: 2}
          - {m: 1500, R: 0.8, V: 18, a: 25, r: 0.4, w: 3}
          - {m: 500, R: 0.5, V: 12, a: 30, r: 0.2, w: 2.5}
        let:
          t: V * cosd(a)
          L: R * t - r * w
        prompt: |
          Water enters a turbine runner at a radius of @{R} m, moving at @{V} m/s at @{a}° to the tangent. It leaves at a radius of @{r} m, still swirling the same way with a tangential speed of @{w} m/s. Both velocities are absolute, and the flow is @{m} kg/s. Find the torque on the runner.
        choice:
          show: '@{sig(it / 1000, 3)} kN·m'
          right: {value: m * L}
          wrong:
            - value: m * R * t
              why: That assumes the water gives up all of its swirl, but some leaves with it.
            - value: m * (R * V * sind(a) - r * w)
              why: That uses the radial part of the inlet velocity, which has no moment about the axis.
            - value: m * R * (t - w)
              why: That gives the leaving water the lever arm of the inlet.
        verify: near(answer + m * cross([0, r, 0], [-w, -4, 0])[3], m * cross([R, 0, 0], [-V * sind(a), V * cosd(a), 0])[3])
        steps:
          - title: Find the part of the inlet velocity that has a moment
            text: |
              Only the tangential part does.
              $$@{V}\cos(@{a}^\circ) \approx @{sig(t, 4)}\ \text{m/s}$$
          - title: Find the angular momentum that each kilogram gives up
            text: |
              Each tangential speed goes with its own radius. In m²/s,
              $$@{R} \times @{sig(t, 4)} - @{r} \times @{w} \approx @{sig(L, 4)}$$
          - title: Multiply by the mass flow
            text: |
              What the water loses, the runner receives. In newton-meters,
              $$@{m} \times @{sig(L, 4)} \approx @{sig(m * L, 3)}$$
        takeaway: A turbine gets its torque by taking swirl out of the flow.
      - id: nozzle-bolts
        title: The bolts on a nozzle
        skill: 3
        kind: chain
        variants:
          - {A: 50, a: 10, V: 4}
          - {A: 80, a: 20, V: 5}
          - {A: 30, a: 5, V: 3}
        let:
          W: V * A / a
          p: 500 * (W^2 - V^2)
          m: A * V / 10
          P: p * A / 10000
        prompt: |
          A level nozzle is bolted to a pipe. Water (1000 kg/m³) enters it at @{V} m/s through an area of @{A} cm², and leaves to the atmosphere through @{a} cm². Ignoring losses, find the total tension that the flow puts on the bolts.
        figures:
          - alt: A tapering nozzle is joined to a pipe by a flange. Water enters at @{V} m/s and leaves as a free jet.
            diagram: |
              height 120
              polygon 0,-1 3.5,-1 6.5,-0.4 6.5,0.4 3.5,1 0,1 blue fill
              line 3.5,1 3.5,1.5 white thick
              line 3.5,-1 3.5,-1.5 white thick
              text 3.5,1.9 "bolts"
              arrow 0.6,-0.3 2.4,-0.3 "@{V} m/s" orange mid above
              arrow 6.6,0 9.4,0 "jet" blue mid above
        number:
          answer: P - m * (W - V)
          significant: 3
          unit: N
          slips:
            - value: m * (W - V)
              why: That is the net force on the water. It leaves out the pressure at the inlet.
            - value: P
              why: That would be the load on a closed cap. Here part of the pressure force accelerates the water.
        verify: near(answer, integrate(f(s) = 500 * ((V * A / a)^2 - (V * A / s)^2) / 10000, a, A))
        steps:
          - title: Find the jet speed and the mass flow
            text: |
              The area shrinks by a factor of @{A / a}, so the jet moves at @{W} m/s.
              $$\dot m = 1000 \times @{A / 10000} \times @{V} = @{m}\ \text{kg/s}$$
          - title: Find the pressure force at the inlet
            text: |
              The jet is at zero gauge pressure, so Bernoulli's equation gives
              $$500(@{W}^2 - @{V}^2) = @{p}\ \text{Pa}$$
              On the inlet area, that is @{P} N.
          - title: Balance the momentum along the axis
            text: |
              The pressure pushes forward and the bolts pull back. What is left over speeds up the water, so the bolts carry
              $$@{P} - @{m}(@{W} - @{V}) = @{P - m * (W - V)}\ \text{N}$$
        takeaway: The flow tries to blow a nozzle off its pipe, since the inlet pressure force exceeds the gain in momentum.
      - id: bend-thrust-block
        title: The thrust on a pipe bend
        skill: 3
        kind: chain
        variants:
          - {A: 0.07, V: 5, p: 120, a: 60}
          - {A: 0.2, V: 4, p: 80, a: 45}
          - {A: 0.05, V: 6, p: 150, a: 75}
        let:
          S: p * A + A * V^2
          X: S * (1 - cosd(a))
          Y: S * sind(a)
        prompt: |
          A water main (1000 kg/m³) of constant area @{A} m² turns through @{a}° in a horizontal plane. The speed is @{V} m/s, and the pressure is @{p} kPa gauge at both ends of the bend. Its joints carry no load. Find the size of the horizontal force that an anchor must supply.
        figures:
          - alt: Seen from above, a pipe turns left through @{a} degrees from its original line.
            diagram: |
              height 140
              line -4,0 0,0 3<@{a} blue thick
              line 0,0 3,0 gray dashed
              angle 3,0 0,0 3<@{a} "@{a}°"
              arrow -3.8,0.5 -1.8,0.5 "@{V} m/s" orange mid above
        number:
          answer: hypot(X, Y)
          significant: 3
          unit: kN
          slips:
            - value: 2 * A * V^2 * sind(a / 2)
              why: That turns the momentum but leaves out the pressure forces, which no longer cancel.
            - value: 2 * p * A * sind(a / 2)
              why: That is the force with the water at rest. Turning the flow adds to it.
            - value: X
              why: That is only the component along the incoming pipe.
        verify: near(answer, integrate(f(t) = A * (p + V^2) * cos(t), -a * pi / 360, a * pi / 360))
        steps:
          - title: Find the load at each opening
            text: |
              The pressure force is $@{p} \times @{A} = @{p * A}$ kN. The momentum flow $\rho AV^2$ adds @{A * V^2} kN, for a total of @{S} kN directed into the bend.
          - title: Add the two loads by components
            text: |
              Take $x$ along the incoming pipe. The outlet's load points back along the outgoing one. In kilonewtons, the sizes are
              $$@{S}\,(1 - \cos(@{a}^\circ)) \approx @{sig(X, 4)}$$
              $$@{S}\sin(@{a}^\circ) \approx @{sig(Y, 4)}$$
          - title: Combine the components
            text: |
              The total points to the outside of the bend, and the anchor pushes back.
              $$\sqrt{@{sig(X, 4)}^2 + @{sig(Y, 4)}^2} \approx @{sig(hypot(X, Y), 3)}\ \text{kN}$$
        takeaway: A bend needs an anchor even when speed and pressure stay the same, because their directions change.
      - id: sprinkler-speed
        title: A sprinkler with a stiff bearing
        skill: 4
        kind: chain
        variants:
          - {m: 0.4, W: 8, R: 0.2, T: 0.16}
          - {m: 0.5, W: 10, R: 0.25, T: 0.5}
          - {m: 0.3, W: 9, R: 0.15, T: 0.135}
        let:
          V: T / (m * R)
        prompt: |
          Water enters a sprinkler along its axis at a total of @{m} kg/s. It leaves two nozzles tangentially, at a radius of @{R} m and at @{W} m/s **relative to the nozzles**. The bearing resists with a torque of @{T} N·m. Find the steady rate of rotation.
        figures:
          - alt: Seen from above, two opposite arms shoot jets at right angles to the arms. The rotor turns the opposite way to the jets.
            diagram: |
              height 140
              line -3,0.5 -3,0 3,0 3,-0.5 white thick
              arrow 3,-0.6 3,-2 blue
              arrow -3,0.6 -3,2 blue
              point 0,0
              arc 0,0 1 30..150 "ω" orange arrow
              dim 0,0 2.9,0 "@{R} m" below
        number:
          answer: (W - V) / R
          significant: 3
          unit: rad/s
          slips:
            - value: W / R
              why: That is the rate with no friction, when the water leaves with no swirl at all.
            - value: (W - V / 2) / R
              why: That gives each nozzle the whole mass flow.
        verify: near(answer, ode(f(t, w) = (2 * (m / 2) * R * (W - w * R) - T) / 0.005, 0, 0, 12), 1e-4)
        steps:
          - title: Find the swirl that the torque requires
            text: |
              The water enters with no angular momentum, and the bearing is the only outside torque. So $T = \dot mRV_t$.
              $$V_t = \frac{@{T}}{@{m} \times @{R}} = @{V}\ \text{m/s}$$
          - title: Relate it to the motion of the nozzles
            text: |
              That speed is seen from the ground. The nozzles retreat from their jets, so they must be moving at $@{W} - @{V} = @{W - V}$ m/s.
          - title: Convert to a rate of rotation
            text: |
              The nozzles travel on a circle of radius @{R} m.
              $$\omega = \frac{@{W - V}}{@{R}} = @{sig((W - V) / R, 3)}\ \text{rad/s}$$
        takeaway: Angular momentum is counted with velocities seen from the ground, not from the rotor.
      - id: impeller-power
        title: Power for a pump impeller
        skill: 4
        kind: chain
        variants:
          - {Q: 0.06, R: 0.15, A: 0.02, w: 150, b: 30}
          - {Q: 0.1, R: 0.2, A: 0.025, w: 120, b: 25}
          - {Q: 0.03, R: 0.1, A: 0.012, w: 180, b: 35}
        let:
          U: w * R
          N: Q / A
          t: U - N / tand(b)
        prompt: |
          An impeller of radius @{R} m turns at @{w} rad/s and pumps @{Q} m³/s of water (1000 kg/m³), which enters with no swirl. The flow area around its rim is @{A} m². Relative to the impeller, the water leaves along blades that sweep **backward** at @{b}° to the tangent. Find the ideal power input.
        number:
          answer: Q * U * t
          significant: 3
          unit: kW
          slips:
            - value: Q * U^2
              why: That gives the water the full speed of the rim, as radial blades would.
            - value: Q * U * (U + N / tand(b))
              why: That adds the relative swirl, as if the blades swept forward.
        verify: W = Q / A / sind(b); C = [w * R - W * cosd(b), W * sind(b)]; near(answer, Q * (dot(C, C) + (w * R)^2 - W^2) / 2)
        steps:
          - title: Find the rim speed and the outward speed
            text: |
              The rim moves at $@{w} \times @{R} = @{U}$ m/s. Continuity gives a radial speed of $@{Q}/@{A} = @{N}$ m/s.
          - title: Find the swirl seen from the ground
            text: |
              To move outward along a swept blade, the water must also slide backward.
              $$@{U} - \frac{@{N}}{\tan(@{b}^\circ)} \approx @{sig(t, 4)}\ \text{m/s}$$
          - title: Find the torque
            text: |
              All of the angular momentum is new. In newton-meters,
              $$@{1000 * Q} \times @{R} \times @{sig(t, 4)} \approx @{sig(1000 * Q * R * t, 4)}$$
          - title: Multiply by the rate of rotation
            text: |
              Dividing by 1000 gives kilowatts.
              $$\frac{@{sig(1000 * Q * R * t, 4)} \times @{w}}{1000} \approx @{sig(Q * U * t, 3)}$$
        takeaway: Backward-swept blades give the water less swirl than the speed of the rim.
  - id: energy-and-grade-lines
    title: Energy and Grade Lines
    cards:
      - title: Bernoulli with gains and losses
        text: |
          The **total head** is $H = p/\gamma + V^2/(2g) + z$, taking the speed as uniform over a section. Going downstream, a pump adds head, while a turbine and friction remove it.
          $$H_1 + h_p = H_2 + h_t + h_L$$
          A head $h$ at the flow rate $Q$ is a power of $\gamma Qh$. A pump needs **more** than this at its shaft, and a turbine delivers **less**.

          Giving 0.1 m³/s of water 20 m of head takes 19.6 kW, or 24.5 kW at the shaft of a pump that is 80% efficient.
      - title: Drawing the heads
        text: |
          The **energy grade line** (EGL) plots the total head along a pipe. It slopes down with friction, steps down at a valve or turbine, and rises only at a pump.

          The **hydraulic grade line** (HGL) plots $p/\gamma + z$, the level to which water would climb in an open tube. It lies one velocity head below the EGL, so the gap is wider in a narrower pipe. Wherever the pipe is above its HGL, the pressure is below atmospheric.
        figures:
          - alt: Along a uniform pipe, the energy grade line and the hydraulic grade line slope down in parallel, one velocity head apart.
            plot: |
              x 0..10 "Distance" bare
              y 0..10 "Head" bare
              axes height=120 nogrid
              line 0,9 8.5,6 "EGL"
              line 0,6.5 8.5,3.5 "HGL" dashed
    problems:
      - id: read-grade-lines
        title: What the grade lines reveal
        skill: 6
        prompt: |
          Water flows from left to right along a level pipeline with these energy (EGL) and hydraulic (HGL) grade lines. What is at X?
        figures:
          - alt: Before X, the two lines are far apart and fall steeply. At X, the EGL steps down and the HGL steps up. After X, they are close together and fall gently.
            plot: |
              x 0..11 "Distance" bare
              y 0..10 "Head" bare
              axes height=160 nogrid legend
              line 0,9.5 5,7.5 5,6.2 10,5.9 "EGL"
              line 0,5.5 5,3.5 5,5.45 10,5.15 "HGL" dashed
              xtick 5 "X"
        choice:
          right: A sudden widening
          wrong:
            - text: A small booster pump
              why: The pressure does rise, but a pump would lift the energy line too.
            - text: A sudden narrowing
              why: Faster flow would spread the two lines apart and lower the pressure.
            - text: A valve in a uniform pipe
              why: With the same speed on both sides, the two lines would drop equally.
        steps:
          - title: See what happens to the total head
            text: |
              The EGL steps down, so energy is lost at X and none is added.
          - title: Compare the gaps between the lines
            text: |
              The gap is the velocity head. It shrinks, so the water slows and the pipe must be wider.
          - title: Account for the rise in pressure
            text: |
              Part of the velocity head is recovered as pressure, which lifts the HGL. Eddies waste the rest.
        takeaway: The hydraulic grade line can rise without a pump, but the energy grade line cannot.
      - id: hydro-output
        title: The output of a small hydro plant
        skill: 5
        variants:
          - {z: 60, Q: 2, L: 5, V: 6, n: 88}
          - {z: 35, Q: 4, L: 3, V: 5, n: 90}
          - {z: 24, Q: 1.5, L: 2, V: 4, n: 82}
        let:
          K: V^2 / 19.62
          H: z - L - K
        prompt: |
          A turbine takes @{Q} m³/s from a lake. The water leaves as a free jet at @{V} m/s, at a level @{z} m below the lake's surface. Pipe friction takes @{L} m of head, and the turbine is @{n}% efficient. Find its shaft power. Use $\rho = 1000$ kg/m³ and $g = 9.81$ m/s².
        number:
          answer: 9.81 * Q * H * n / 100
          significant: 3
          unit: kW
          slips:
            - value: 9.81 * Q * (z - L) * n / 100
              why: That forgets the kinetic energy that the jet carries away.
            - value: 981 * Q * H / n
              why: That divides by the efficiency, as for a pump. A turbine gives out less than it takes from the water.
        verify: m = 1000 * Q; near(1e5 * answer / n + m * V^2 / 2 + m * 9.81 * L, m * 9.81 * z)
        steps:
          - title: Find the head that leaves with the water
            text: |
              Both ends are at atmospheric pressure, but the jet is still moving.
              $$\frac{@{V}^2}{19.62} \approx @{fix(K, 2)}\ \text{m}$$
          - title: Find the head left for the turbine
            text: |
              Friction and the jet both come out of the drop.
              $$h_t = @{z} - @{L} - @{fix(K, 2)} = @{fix(H, 2)}\ \text{m}$$
          - title: Convert to power at the shaft
            text: |
              The shaft gets @{n}% of $\gamma Qh_t$. In kilowatts,
              $$@{n / 100} \times 9.81 \times @{Q} \times @{fix(H, 2)} \approx @{sig(9.81 * Q * H * n / 100, 3)}$$
        takeaway: A turbine gets only the head that friction and the leaving water do not take.
      - id: which-way-it-flows
        title: Finding the direction of a flow
        skill: 5
        kind: chain
        variants:
          - {a: 20, b: 15, z: 3, U: 2, V: 9}
          - {a: 30, b: 22, z: 2, U: 3, V: 7}
          - {a: 18, b: 12, z: 5, U: 2, V: 8}
        let:
          A: a + U^2 / 19.62
          B: b + z + V^2 / 19.62
        prompt: |
          Water flows steadily in a tapering pipe, with no pump or turbine. Which way does it flow, and how much head is lost between A and B? Use $g = 9.81$ m/s².

          | Quantity | At A | At B |
          |---|---|---|
          | Height (m) | 0 | @{z} |
          | $p/\gamma$ (m) | @{a} | @{b} |
          | Speed (m/s) | @{U} | @{V} |
        choice:
          show: '@{it > 0 ? "A to B" : "B to A"}, losing @{fix(abs(it), 2)} m'
          right: {value: A - B}
          wrong:
            - value: B - A
              why: That sends the water toward the higher total head, but friction can only lower it.
            - value: a - b - z
              why: That compares the hydraulic grade line at the two ends, leaving out the velocity heads.
            - value: A - B + z
              why: That leaves out the difference in height.
        verify: near(9810 * answer, (9810 * a + 500 * U^2) - (9810 * (b + z) + 500 * V^2))
        steps:
          - title: Total the three heads at one end
            text: |
              Pressure alone does not decide the direction. At A,
              $$@{a} + \frac{@{U}^2}{19.62} \approx @{fix(A, 3)}\ \text{m}$$
          - title: Do the same at the other end
            text: |
              B has less pressure, but more height and speed.
              $$@{b} + @{z} + \frac{@{V}^2}{19.62} \approx @{fix(B, 3)}\ \text{m}$$
          - title: Follow the fall in total head
            text: |
              The water must start at @{A > B ? "A" : "B"}, where the total is greater. The difference, @{fix(abs(A - B), 2)} m, is the loss.
        takeaway: Without a pump, water flows toward lower total head, which need not be toward lower pressure.
      - id: pump-test
        title: A pump's efficiency from its gauges
        skill: 5
        kind: chain
        variants:
          - {Q: 0.04, s: 30, p: 220, U: 2, V: 6, P: 14}
          - {Q: 0.025, s: 40, p: 300, U: 3, V: 7, P: 13}
          - {Q: 0.08, s: 20, p: 150, U: 2, V: 8, P: 19}
        let:
          K: (V^2 - U^2) / 2
          E: p + s + K
        prompt: |
          A pump takes @{P} kW at its shaft to move @{Q} m³/s of water (1000 kg/m³). At its inlet, the water moves at @{U} m/s under a **vacuum** of @{s} kPa. At its outlet, at the same height, it moves at @{V} m/s and @{p} kPa gauge. Find the pump's efficiency.
        number:
          answer: 100 * Q * E / P
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * Q * (E - 2 * s) / P
              why: That treats the inlet pressure as positive. A vacuum is below atmospheric.
            - value: 100 * Q * (p + s) / P
              why: That leaves out the kinetic energy that the pump adds.
        verify: h = answer / 100 * P / (9.81 * Q); near(-s / 9.81 + U^2 / 19.62 + h, p / 9.81 + V^2 / 19.62)
        steps:
          - title: Find the rise in pressure
            text: |
              A vacuum is a negative gauge pressure.
              $$@{p} - (-@{s}) = @{p + s}\ \text{kPa}$$
          - title: Add the gain in kinetic energy
            text: |
              For each cubic meter, it is
              $$500(@{V}^2 - @{U}^2) = @{1000 * K}\ \text{J}$$
              A kilopascal is a kilojoule per cubic meter, so the total gain is @{E} kJ/m³.
          - title: Compare the water's power with the shaft's
            text: |
              Multiplying by the flow rate gives kilowatts.
              $$\frac{@{Q} \times @{E}}{@{P}} \approx @{pct(Q * E / P, 1)}$$
        takeaway: A pump's useful work is its rise in total head, including any change in speed.
      - id: pressure-at-summit
        title: Pressure where a pipeline crosses a ridge
        skill: 6
        kind: chain
        variants:
          - {A: 50, B: 30, L: 1000, X: 400, Z: 46, V: 3}
          - {A: 80, B: 50, L: 1200, X: 600, Z: 68, V: 4}
          - {A: 40, B: 24, L: 800, X: 240, Z: 37, V: 3.5}
        let:
          K: V^2 / 19.62
          F: A - B - K
          H: A - F * X / L - K
        prompt: |
          A uniform pipe @{L} m long carries water at @{V} m/s between reservoirs with surfaces at @{A} m and @{B} m. The only losses are pipe friction, and one velocity head at the exit. Find the gauge pressure at the summit S, which is @{X} m along the pipe at an elevation of @{Z} m. Use $\rho = 1000$ kg/m³ and $g = 9.81$ m/s².
        figures:
          - alt: A pipe leaves a reservoir whose surface is at @{A} m, climbs to a summit S at @{Z} m, and descends to a reservoir at @{B} m.
            diagram: |
              height 150
              rect 0,2 2,4.2 blue fill
              rect 9,-0.4 11,1.2 blue fill
              line 2,2.4 5,3.6 9,0.1 white thick
              point 5,3.6 "S, @{Z} m" above
              text 1,4.6 "@{A} m"
              text 10,1.6 "@{B} m"
        number:
          answer: 9.81 * (H - Z)
          significant: 3
          unit: kPa
          slips:
            - value: 9.81 * (H + K - Z)
              why: That measures from the energy grade line. Pressure is measured from the hydraulic one.
            - value: 9.81 * (A - Z)
              why: That is the pressure with the outlet closed and the water at rest.
        verify: near(answer / 9.81 + Z - (A - B - V^2 / 19.62) * (L - X) / L, B)
        steps:
          - title: Find the head lost to friction in the whole pipe
            text: |
              The velocity head is $@{V}^2/19.62 \approx @{fix(K, 3)}$ m. The exit takes that much of the drop, and friction takes the rest.
              $$@{A - B} - @{fix(K, 3)} = @{fix(F, 3)}\ \text{m}$$
          - title: Follow the energy line to the summit
            text: |
              Friction is spread evenly, and S is @{X / L} of the way along.
              $$@{A} - @{X / L} \times @{fix(F, 3)} \approx @{fix(H + K, 3)}\ \text{m}$$
          - title: Compare the hydraulic grade line with the pipe
            text: |
              It lies one velocity head lower, at @{fix(H, 3)} m. The pipe is above it, so the pressure is below atmospheric.
              $$9.81 \times (@{fix(H, 3)} - @{Z}) \approx @{sig(9.81 * (H - Z), 3)}\ \text{kPa}$$
        takeaway: A pipe can be under suction even where it lies below the surface of its source.
