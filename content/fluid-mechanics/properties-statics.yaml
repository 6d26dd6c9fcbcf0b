skills:
  - Move between density, specific weight and specific gravity
  - Find viscous stress and force from a velocity profile
  - Find the pressure jump and capillary rise due to surface tension
  - Follow pressure through liquid layers and manometers
  - Find the force on a submerged gate and where it acts
  - Use buoyancy to find how a body floats
lessons:
  - id: density-and-viscosity
    title: Density and Viscosity
    cards:
      - title: Three ways to say how heavy
        text: |
          **Density** $\rho$ is mass per volume. **Specific weight** $\gamma = \rho g$ is weight per volume. **Specific gravity** (SG) is the density divided by that of water, 1000 kg/m³, and has no unit.

          A brine with an SG of 1.2 has a density of 1200 kg/m³, and
          $$\gamma = 1.2 \times 9.81 \approx 11.8\ \text{kN/m}^3$$
          When the parts of a mixture keep their own volumes, its density is the average of theirs, weighted by **volume**.
      - title: Viscosity resists sliding
        text: |
          A fluid sticks to every solid surface. In a **Newtonian** fluid, the shear stress is proportional to how fast the velocity changes across the flow.
          $$\tau = \mu\,\frac{du}{dy}$$
          Here $\mu$ is the **dynamic viscosity**, in Pa·s. Tables often list the **kinematic viscosity** $\nu = \mu/\rho$, in m²/s.

          In a thin sheared film, the profile is a straight line. A plate sliding at 2 m/s on 1 mm of oil with $\mu = 0.1$ Pa·s feels
          $$\tau = 0.1 \times \frac{2}{0.001} = 200\ \text{Pa}$$
        figures:
          - alt: A plate slides over a fixed floor. Velocity arrows in the film grow linearly from zero at the floor to the speed of the plate.
            diagram: |
              height 110
              ground 0,0 8,0
              rect 0,2.4 6,2.7 gray fill
              arrow 6.2,2.55 7.6,2.55 "U" orange
              line 2,0 2,2.4 gray thin
              line 2,0 5,2.4 blue dashed
              arrow 2,0.7 2.87,0.7 blue
              arrow 2,1.35 3.69,1.35 blue
              arrow 2,2 4.5,2 blue
    problems:
      - id: weighed-can
        title: Identifying a liquid by weighing
        skill: 1
        variants:
          - {E: 12, W: 178, V: 20}
          - {E: 8, W: 70, V: 5}
          - {E: 15, W: 100, V: 12}
        let:
          G: 1000 * (W - E) / V
        prompt: |
          A can weighs @{E} N empty, and @{W} N when it holds @{V} L of a liquid. Find the liquid's specific gravity. Water has a density of 1000 kg/m³, and $g = 9.81$ m/s².
        number:
          answer: G / 9810
          significant: 3
          slips:
            - value: G / 1000
              why: That compares the liquid's weight per volume with water's mass per volume.
            - value: W / (9.81 * V)
              why: That counts the weight of the can as liquid.
        verify: near(E + answer * V * 9.81, W)
        steps:
          - title: Isolate the weight of the liquid
            text: |
              The can is on the scale both times, so the liquid weighs $@{W} - @{E} = @{W - E}$ N.
          - title: Find the weight of a cubic meter
            text: |
              A liter is a thousandth of a cubic meter.
              $$\gamma = \frac{@{W - E}}{@{V / 1000}} \approx @{sig(G, 4)}\ \text{N/m}^3$$
          - title: Compare it with water
            text: |
              A cubic meter of water weighs 9810 N. The ratio of weights equals the ratio of densities.
              $$\frac{@{sig(G, 4)}}{9810} \approx @{sig(G / 9810, 3)}$$
        takeaway: Specific gravity compares weight with weight, or mass with mass, for equal volumes.
      - id: stress-in-film
        title: Shear stress inside a film
        skill: 2
        variants:
          - {U: 0.3, h: 4, y: 1, nu: 2, r: 900}
          - {U: 0.2, h: 5, y: 2, nu: 4, r: 880}
          - {U: 0.24, h: 8, y: 2, nu: 9, r: 1250}
        let:
          mu: r * nu / 10000
          s: 2000 * U / h * (1 - y / h)
        prompt: |
          A liquid film of thickness $h = @{h}$ mm runs down a plate. Its speed at a distance $y$ from the plate is
          $$u = U\left(\frac{2y}{h} - \frac{y^2}{h^2}\right)$$
          with $U = @{U}$ m/s. Its density is @{r} kg/m³, and its kinematic viscosity is $@{nu} \times 10^{-4}$ m²/s. Find the shear stress at $y = @{y}$ mm.
        choice:
          show: '@{sig(it, 3)} Pa'
          right: {value: mu * s}
          wrong:
            - value: mu * 2000 * U / h
              why: That is the stress at the plate, where the profile is steepest.
            - value: mu * 1000 * U / h * (2 - y / h)
              why: That divides the local speed by $y$. A curved profile needs the derivative.
            - value: nu / 10000 * s
              why: That multiplies by the kinematic viscosity, which leaves out the density.
        verify: near(answer / r, nu * 0.1 * slope(u(z) = U * (2*z/h - z^2/h^2), y), 1e-5)
        steps:
          - title: Find the viscosity that relates stress to shear
            text: |
              Stress needs the dynamic viscosity, $\mu = \rho\nu$. In Pa·s,
              $$\mu = @{r} \times @{nu / 10000} = @{mu}$$
          - title: Differentiate the profile
            text: |
              The gradient is $(2U/h)(1 - y/h)$, and here $y/h = @{y / h}$.
              $$\frac{2 \times @{U}}{@{h / 1000}} \times @{1 - y / h} = @{s}\ \text{s}^{-1}$$
          - title: Multiply the gradient by the viscosity
            text: |
              The stress falls from its peak at the plate to zero at the free surface. At this level,
              $$\tau = @{mu} \times @{s} \approx @{sig(mu * s, 3)}\ \text{Pa}$$
        takeaway: Shear stress follows the slope of a velocity profile, not the speed itself.
      - id: sand-in-slurry
        title: The sand in a dredged slurry
        skill: 1
        kind: chain
        variants:
          - {G: 13.0}
          - {G: 11.8}
          - {G: 15.2}
        let:
          S: G / 9.81
          c: (S - 1) / 1.65
        prompt: |
          A slurry of sand and water has a specific weight of @{G} kN/m³. The grains have a specific gravity of 2.65, and water weighs 9.81 kN/m³. What percent of the slurry's **mass** is sand?
        number:
          answer: 265 * c / S
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * c
              why: That is the sand's share of the volume. Being denser, it has a larger share of the mass.
            - value: 100 * (S - 1) / S
              why: That counts only the excess over water as sand, forgetting the water that the grains replace.
        verify: near(100 / (answer / 2650 + (100 - answer) / 1000) * 9.81, 1000 * G)
        steps:
          - title: Compare the slurry with water
            text: |
              Its specific gravity is
              $$\frac{@{G}}{9.81} \approx @{fix(S, 4)}$$
          - title: Find the sand's share of the volume
            text: |
              If that share is $c$, the slurry's specific gravity is $2.65c + (1 - c)$.
              $$c = \frac{@{fix(S, 4)} - 1}{2.65 - 1} \approx @{fix(c, 4)}$$
          - title: Convert to a share of the mass
            text: |
              Weight the sand's volume by its density, and divide by the density of the whole.
              $$\frac{2.65 \times @{fix(c, 4)}}{@{fix(S, 4)}} \approx @{pct(2.65 * c / S, 1)}$$
        takeaway: Densities average by volume, so find the volume fraction before the mass fraction.
      - id: block-on-oil
        title: A block sliding on an oil film
        skill: 2
        kind: chain
        variants:
          - {m: 6, a: 20, A: 0.04, h: 0.5, mu: 0.3}
          - {m: 10, a: 25, A: 0.09, h: 0.4, mu: 0.25}
          - {m: 4, a: 30, A: 0.025, h: 0.2, mu: 0.4}
        let:
          F: m * 9.81 * sind(a)
          V: F * h / 1000 / (mu * A)
        prompt: |
          A block of mass @{m} kg slides down a @{a}° slope on an oil film @{h} mm thick, with $\mu = @{mu}$ Pa·s. Its base has an area of @{A} m². Find its terminal speed, taking a linear velocity profile in the film and $g = 9.81$ m/s².
        figures:
          - alt: A block slides down a @{a} degree slope that is coated with oil.
            diagram: |
              height 140
              polygon 0,0 8*cos(@{a}deg),0 8<@{a}
              line 0,0 8<@{a} orange thick
              angle 6,0 0,0 8<@{a} "@{a}°"
              block 5.8<@{a} 1.8 1 angle=@{a} resting name=G
              arrow G+1.1<@{180 + a} angle=@{180 + a} length=1.4 "V" green mid above
        number:
          answer: V
          significant: 3
          unit: m/s
          slips:
            - value: V / sind(a)
              why: That sets the viscous force equal to the whole weight, but only part of it acts along the slope.
            - value: V / tand(a)
              why: That uses the part of the weight that presses into the slope.
        verify: near(answer, ode(f(t, v) = 9.81 * sind(a) - mu * A * v * 1000 / (h * m), 0, 0, 4), 1e-4)
        steps:
          - title: Find the force that drives the block
            text: |
              It is the part of the weight along the slope.
              $$@{m} \times 9.81\sin(@{a}^\circ) \approx @{sig(F, 4)}\ \text{N}$$
          - title: Write the force that resists it
            text: |
              The oil's speed goes from 0 to $V$ across the film, so the stress is $\mu V/h$ over the whole base.
              $$F = \frac{\mu VA}{h}$$
          - title: Balance the two
            text: |
              At terminal speed they are equal, so $V = Fh/(\mu A)$.
              $$\frac{@{sig(F, 4)} \times @{h / 1000}}{@{mu} \times @{A}} \approx @{sig(V, 3)}\ \text{m/s}$$
        takeaway: Unlike dry friction, viscous friction grows with speed and with contact area.
      - id: spinning-disk
        title: The torque on a spinning disk
        skill: 2
        kind: chain
        variants:
          - {R: 0.1, h: 0.5, w: 30, mu: 0.2}
          - {R: 0.15, h: 1, w: 20, mu: 0.4}
          - {R: 0.08, h: 0.4, w: 50, mu: 0.1}
        let:
          k: 1000 * mu * w / h
          T: pi * k * R^4 / 2
        prompt: |
          A disk of radius @{R} m spins at @{w} rad/s, parallel to a fixed plate. The @{h} mm gap between them holds oil with $\mu = @{mu}$ Pa·s. Find the viscous torque on the wetted face, taking a linear profile across the gap.
        number:
          answer: T
          significant: 3
          unit: N·m
          slips:
            - value: 2 * T
              why: That gives the whole face the stress and lever arm of the rim.
            - value: T / 2
              why: That uses the stress and lever arm at half the radius, but most of the area lies farther out.
        verify: near(answer * w, integrate(f(r) = mu * (w * r * 1000 / h)^2 * 2 * pi * r * h / 1000, 0, R))
        steps:
          - title: Find how the stress varies over the face
            text: |
              At radius $r$ the disk moves at $\omega r$, so $\tau = kr$ with $k = \mu\omega/h$.
              $$k = \frac{@{mu} \times @{w}}{@{h / 1000}} = @{k}\ \text{Pa/m}$$
          - title: Write the torque on a thin ring
            text: |
              It is the stress, times the area $2\pi r\,dr$, times the lever arm $r$.
              $$dT = 2\pi kr^3\,dr$$
          - title: Add up the rings
            text: |
              Integrating from the center to the rim gives $T = \pi kR^4/2$. In newton-meters,
              $$\frac{\pi \times @{k} \times @{R}^4}{2} \approx @{sig(T, 3)}$$
        takeaway: Stress, area and lever arm all grow with radius, so a disk's viscous torque goes as its fourth power.
  - id: pressure-and-surfaces
    title: Pressure and Surface Tension
    cards:
      - title: A curved surface holds a pressure jump
        text: |
          A liquid surface pulls along any line drawn on it, with a force $\sigma$ per length. Cut a drop in half: the pull $2\pi R\sigma$ around the rim balances the excess pressure on the area $\pi R^2$. So $\Delta p = 2\sigma/R$. A film has two surfaces, and both pull.

          At a wall, the surface pulls at the **contact angle** $\theta$. In a narrow tube of diameter $d$, the upward part $\pi d\sigma\cos\theta$ carries the weight of a raised column.
          $$h = \frac{4\sigma\cos\theta}{\gamma d}$$
      - title: Walk through the liquid
        text: |
          In a liquid at rest, going **down** a vertical distance $h$ adds $\gamma h$ to the pressure, and going up subtracts it. Moving sideways within the same liquid changes nothing. The weight of a short gas column is negligible.

          **Gauge** pressure is measured from the atmosphere's. Start at an open surface, go down 0.2 m in mercury (SG 13.6) and up 0.5 m in water, and you reach a gauge pressure of
          $$9.81 \times (2.72 - 0.5) \approx 21.8\ \text{kPa}$$
    problems:
      - id: four-curved-surfaces
        title: Drops, bubbles and jets
        skill: 3
        variants:
          - {s: 0.03, R: 2}
          - {s: 0.025, R: 1}
        let:
          p: 1000 * s / R
        prompt: |
          A soap solution has a surface tension of @{s} N/m. Each curved shape below has a radius of @{R} mm and is surrounded by air. Match each to the excess pressure just inside it.
        match:
          - left: A spherical drop
            right: '@{2 * p} Pa'
            why: One surface, curved in two directions, gives $2\sigma/R$.
          - left: A hollow bubble
            right: '@{4 * p} Pa'
            why: Its film has an inner and an outer surface.
          - left: A long cylindrical jet
            right: '@{p} Pa'
            why: Its surface curves in only one direction.
          - left: A flat pool
            right: 0 Pa
            why: The pull of a flat surface has no part across that surface.
        steps:
          - title: Cut each shape in half and balance the forces
            text: |
              For a length $L$ of jet, two edges pull with $2\sigma L$ against the pressure on the area $2RL$.
              $$\frac{\sigma}{R} = \frac{@{s}}{@{R / 1000}} = @{p}\ \text{Pa}$$
          - title: Repeat for a sphere
            text: |
              The rim pulls with $2\pi R\sigma$ against the area $\pi R^2$, which doubles the result to @{2 * p} Pa.
          - title: Count the surfaces
            text: |
              The bubble has two, so it holds @{4 * p} Pa. The pool has an infinite radius, and so no jump at all.
        takeaway: Each surface adds $\sigma/R$ for each direction in which it curves.
      - id: layered-tank
        title: Air above two liquids
        skill: 4
        variants:
          - {a: 2, b: 1.5, S: 0.85, p: 60}
          - {a: 1.5, b: 2, S: 0.8, p: 18}
          - {a: 3, b: 2.5, S: 0.75, p: 85}
        let:
          A: 9.81 * S * a
          B: 9.81 * b
        prompt: |
          A closed tank holds air, above @{a} m of oil (SG @{S}), above @{b} m of water ($\gamma = 9.81$ kN/m³). The gauge pressure at the bottom is @{p} kPa. Find the gauge pressure of the air, with its sign.
        figures:
          - alt: A closed tank has layers of air, oil and water. The oil is @{a} m deep and the water is @{b} m deep.
            diagram: |
              height 150
              rect 0,0 4,@{b} "water" blue fill
              rect 0,@{b} 4,@{a + b} "oil" orange fill
              rect 0,@{a + b} 4,@{a + b + 1.3} "air" gray
              dim 4,0 4,@{b} "@{b} m" right
              dim 4,@{b} 4,@{a + b} "@{a} m" right
        number:
          answer: p - A - B
          significant: 3
          unit: kPa
          slips:
            - value: p + A + B
              why: That adds the layers on the way up, but pressure falls with height.
            - value: p - 9.81 * (a + b)
              why: That gives the oil the specific weight of water.
        verify: near(1000 * answer + (1000 * b + 1000 * S * a) * 9.81, 1000 * p)
        steps:
          - title: Climb from the known pressure through the lower layer
            text: |
              Rising through the water removes its weight from above you.
              $$9.81 \times @{b} \approx @{fix(B, 2)}\ \text{kPa}$$
          - title: Climb through the upper layer
            text: |
              Each meter of oil counts for only @{S} m of water.
              $$@{S} \times 9.81 \times @{a} \approx @{fix(A, 2)}\ \text{kPa}$$
          - title: See what is left for the air
            text: |
              The air is @{p > A + B ? "above" : "below"} atmospheric pressure.
              $$@{p} - @{fix(B, 2)} - @{fix(A, 2)} \approx @{sig(p - A - B, 3)}\ \text{kPa}$$
        takeaway: Cross one layer at a time, each with its own specific weight.
      - id: rise-between-plates
        title: Water climbing between two plates
        skill: 3
        kind: chain
        variants:
          - {t: 0.5, a: 20}
          - {t: 0.8, a: 30}
          - {t: 0.3, a: 40}
        let:
          F: 0.146 * cosd(a)
          H: F / (9.81 * t)
        prompt: |
          Two wide vertical plates stand @{t} mm apart in water, which meets them at a contact angle of @{a}°. How high does the water rise between them? Use $\sigma = 0.073$ N/m and $\gamma = 9810$ N/m³.
        number:
          answer: 1000 * H
          significant: 3
          unit: mm
          slips:
            - value: 2000 * H
              why: That uses the formula for a round tube, which has twice as much wall for each unit of area.
            - value: 500 * H
              why: That counts the pull of only one plate.
            - value: 1000 * H / cosd(a)
              why: That takes the surface to pull straight up, ignoring the contact angle.
        verify: near(answer, argmin(E(z) = 9810 * t * z^2 / 2e6 - 2 * 0.073 * cosd(a) * z, 0, 200), 1e-4)
        steps:
          - title: Find the upward pull on one meter of the slot
            text: |
              The surface touches two plates, and only the vertical part of its pull lifts.
              $$2 \times 0.073\cos(@{a}^\circ) \approx @{sig(F, 4)}\ \text{N}$$
          - title: Write the weight that it carries
            text: |
              The raised sheet is 1 m long and @{t / 1000} m thick. Each meter of its height weighs
              $$9810 \times @{t / 1000} = @{9.81 * t}\ \text{N}$$
          - title: Find the height at which they balance
            text: |
              The water climbs until its weight uses up the pull.
              $$h = \frac{@{sig(F, 4)}}{@{9.81 * t}} \approx @{sig(H, 3)}\ \text{m}$$
              That is @{sig(1000 * H, 3)} mm.
        takeaway: Capillary rise depends on the wetted perimeter divided by the area that it must lift.
      - id: differential-manometer
        title: A manometer between two pipes
        skill: 4
        kind: chain
        variants:
          - {h: 0.2, z: 0.5}
          - {h: 0.15, z: 0.8}
          - {h: 0.35, z: 0.6}
        let:
          H: 12.6 * h + z
        prompt: |
          Water fills pipes A and B and the tubes that join them to a mercury manometer (SG 13.6). B is @{z} m higher than A, and the mercury stands @{h} m higher on B's side. Find $p_A - p_B$. Water weighs 9.81 kN/m³.
        figures:
          - alt: A U-tube hangs between pipe A and the higher pipe B. Mercury fills its bend, and stands @{h} m higher under B. The sketch is not to scale.
            diagram: |
              height 180
              circle 0,4 0.5 "A" blue fill
              circle 3,5.6 0.5 "B" blue fill
              line 0,3.5 0,1 blue
              line 3,5.1 3,2.2 blue
              polygon -0.15,1 -0.15,-0.15 3.15,-0.15 3.15,2.2 2.85,2.2 2.85,0.15 0.15,0.15 0.15,1 orange fill
              line 0,1 3.6,1 gray dashed thin
              line 0.5,4 3.6,4 gray dashed thin
              dim 3.4,1 3.4,2.2 "@{h} m" right
              dim 3.4,4 3.4,5.6 "@{z} m" right
              text -0.3,0.4 "mercury" left
        number:
          answer: 9.81 * H
          significant: 3
          unit: kPa
          slips:
            - value: 9.81 * (13.6 * h + z)
              why: That counts the mercury without removing the water whose place it takes.
            - value: 9.81 * 12.6 * h
              why: That would be right only for pipes at the same height.
        verify: near(answer + 9.81 * 2 - 13.6 * 9.81 * h, 9.81 * (2 + z - h))
        steps:
          - title: Walk from one pipe to the other
            text: |
              Let the lower mercury surface be $a$ below A. Go down $a$ in water, up @{h} m in mercury, and up the remaining $a + @{z} - @{h}$ in water.
          - title: Add the legs as heights of water
            text: |
              The unknown $a$ is traveled once each way and cancels. The pressure falls by a head of
              $$13.6 \times @{h} + @{z} - @{h} = @{H}\ \text{m}$$
          - title: Turn the head into a pressure
            text: |
              Each meter of water is 9.81 kPa.
              $$9.81 \times @{H} \approx @{sig(9.81 * H, 3)}\ \text{kPa}$$
        takeaway: A manometer reading counts with the difference between the two specific weights.
      - id: inclined-manometer
        title: A sloping manometer with a well
        skill: 4
        kind: chain
        variants:
          - {L: 150, a: 15, d: 6, D: 30}
          - {L: 200, a: 20, d: 5, D: 25}
          - {L: 80, a: 12, d: 8, D: 32}
        let:
          u: L * sind(a)
          v: L * d^2 / D^2
        prompt: |
          A manometer has an upright well of bore @{D} mm, joined to an open tube of bore @{d} mm that slopes at @{a}° to the horizontal. Its oil weighs 8.1 kN/m³. Applying a gas pressure to the well moves the oil @{L} mm along the tube from its zero mark. Find that gauge pressure.
        number:
          answer: 8.1 * (u + v)
          significant: 3
          unit: Pa
          slips:
            - value: 8.1 * u
              why: That ignores the fall of the level in the well, which supplies the oil.
            - value: 8.1 * (L + v)
              why: That uses the distance along the tube. Only vertical height makes pressure.
        verify: near(L, argmin(E(s) = 8.1 * (d^2 * s^2 * sind(a) + D^2 * (s * d^2 / D^2)^2) / 2 - answer * d^2 * s, 0, 1000), 1e-4)
        steps:
          - title: Find the vertical rise in the tube
            text: |
              The slope stretches a small rise into a long reading.
              $$@{L}\sin(@{a}^\circ) \approx @{sig(u, 4)}\ \text{mm}$$
          - title: Find the fall in the well
            text: |
              The well loses the volume that the tube gains, so the distances are in the inverse ratio of the areas.
              $$@{L} \times \left(\frac{@{d}}{@{D}}\right)^2 = @{v}\ \text{mm}$$
          - title: Use the full difference in level
            text: |
              One surface went up and the other down, so the two add. Each millimeter of this oil is 8.1 Pa.
              $$8.1 \times (@{sig(u, 4)} + @{v}) \approx @{sig(8.1 * (u + v), 3)}\ \text{Pa}$$
        takeaway: Measure a manometer's head between its two surfaces as they stand now, not from the zero mark.
  - id: gates-and-floating
    title: Gates and Floating Bodies
    cards:
      - title: The force on a flat surface
        text: |
          On a submerged plane area $A$, the force is the pressure at its **centroid** times the area, $F = \gamma h_cA$. Atmospheric pressure cancels if it acts on both sides.

          Deeper parts are pushed harder, so the force acts beyond the centroid, at the **center of pressure**.
          $$y_p - y_c = \frac{I_c}{y_cA}$$
          Measure $y$ from the free surface **along the plane**. For a rectangle of length $L$ down the slope, the offset is $L^2/(12y_c)$. A wall holding 3 m of water has $y_c = 1.5$ m and an offset of 0.5 m.
        figures:
          - alt: Pressure arrows on a wall grow from zero at the water surface to their longest at the floor.
            diagram: |
              height 120
              rect 0,0 6,3 blue fill
              ground 0,0 7,0
              beam 6,0 6,3.5
              line 6,3 3,0 orange dashed
              arrow 5,2 5.9,2 orange
              arrow 4.2,1.2 5.9,1.2 orange
              arrow 3.4,0.4 5.9,0.4 orange
      - title: Buoyancy is displaced weight
        text: |
          The pressure on a body adds up to an upward **buoyant force**, equal to the weight of the fluid that it displaces. If it lies in two fluids, add the displaced weight of each.

          A floating body sinks until this force equals its own weight. Its depth below the waterline is its **draft**. A 2400 kg pontoon with upright sides and a base of 8 m² must displace 2.4 m³ of fresh water, so its draft is $2.4/8 = 0.3$ m.
    problems:
      - id: barge-into-river
        title: A barge leaving the sea
        skill: 6
        variants:
          - {L: 30, B: 8, d: 2.4, q: 2.1}
          - {L: 40, B: 10, d: 3, q: 2.8}
          - {L: 25, B: 6, d: 2, q: 1.7}
        let:
          M: 1.025 * L * B * d
          N: L * B * q
        prompt: |
          A box-shaped barge, @{L} m by @{B} m, has a draft of @{d} m in seawater (1025 kg/m³). How many metric tons (1000 kg each) must it unload to float with a draft of @{q} m in fresh water (1000 kg/m³)?
        number:
          answer: M - N
          significant: 3
          unit: t
          slips:
            - value: L * B * (d - q)
              why: That uses fresh water for both drafts, which underestimates the loaded mass.
            - value: 1.025 * L * B * (d - q)
              why: That reaches the new draft in seawater. The barge would then settle deeper in the river.
        verify: near(d * 1025 / 1000 - answer / (L * B), q)
        steps:
          - title: Weigh the barge by what it displaces now
            text: |
              Each cubic meter of seawater is 1.025 metric tons.
              $$1.025 \times @{L * B} \times @{d} = @{M}$$
          - title: Find what the river can support
            text: |
              Each cubic meter of fresh water carries just one metric ton.
              $$@{L * B} \times @{q} = @{N}$$
          - title: Remove the excess
            text: |
              The cargo to be unloaded is $@{M} - @{N} = @{M - N}$ metric tons.
        takeaway: A floating body displaces its own mass, so it sits deeper in a lighter liquid.
      - id: round-window
        title: The load on an aquarium window
        skill: 5
        variants:
          - {D: 1.2, t: 2}
          - {D: 0.8, t: 3}
          - {D: 2, t: 1.5}
        let:
          A: pi * D^2 / 4
          c: t + D / 2
        prompt: |
          A round window of diameter @{D} m is set in the vertical wall of an open tank. Its top is @{t} m below the water surface. Find the net force on it. Water weighs 9.81 kN/m³, and the air is at 101 kPa.
        choice:
          show: '@{sig(it, 3)} kN'
          right: {value: 9.81 * c * A}
          wrong:
            - value: 9.81 * t * A
              why: That uses the pressure at the top of the window, which is the least on it.
            - value: 9.81 * (t + D) * A
              why: That uses the pressure at the bottom of the window, which is the greatest on it.
            - value: (101 + 9.81 * c) * A
              why: That is the push of the water alone. The air pushes back on the dry side.
        verify: near(answer, integrate(f(s) = 9.81 * (t + s) * 2 * sqrt(abs(s * (D - s))), 0, D), 1e-4)
        steps:
          - title: Find where the pressure has its average value
            text: |
              Pressure is linear in depth, so its average is at the circle's center, $@{t} + @{D / 2} = @{c}$ m down.
          - title: Find the area that it acts on
            text: |
              The radius is @{D / 2} m.
              $$A = \pi \times @{D / 2}^2 \approx @{sig(A, 4)}\ \text{m}^2$$
          - title: Multiply, using gauge pressure
            text: |
              The atmosphere acts on the free surface and on the dry side, so it cancels.
              $$9.81 \times @{c} \times @{sig(A, 4)} \approx @{sig(9.81 * c * A, 3)}\ \text{kN}$$
        takeaway: The size of a hydrostatic force comes from the gauge pressure at the centroid.
      - id: block-at-interface
        title: Floating between oil and water
        skill: 6
        kind: chain
        variants:
          - {H: 20, S: 0.92, o: 0.8}
          - {H: 30, S: 0.85, o: 0.75}
          - {H: 25, S: 0.94, o: 0.7}
        let:
          f: (S - o) / (1 - o)
        prompt: |
          A wide slab, @{H} cm thick and of specific gravity @{S}, floats level where oil (SG @{o}) lies on water. The oil covers it completely. How much of its thickness is in the **oil**?
        number:
          answer: H * (1 - f)
          decimals: 1
          unit: cm
          slips:
            - value: H * (1 - S)
              why: That ignores the buoyancy of the oil, as if the top of the slab were in air.
            - value: H * f
              why: That is the thickness in the water.
        verify: top = o * 10; bottom = o * (10 + answer) + (H - answer); near(bottom - top, S * H)
        steps:
          - title: Count the buoyancy from both liquids
            text: |
              Let $x$ centimeters lie in the oil. For each unit of area, the displaced weight equals that of a water column of height
              $$@{o}x + (@{H} - x)$$
          - title: Set it equal to the weight of the slab
            text: |
              In the same measure, the slab weighs $@{S} \times @{H} = @{S * H}$ cm of water.
              $$@{H} - @{1 - o}x = @{S * H}$$
          - title: Solve for the upper part
            text: |
              The oil's help lets the slab ride higher than it would under air.
              $$x = \frac{@{H} - @{S * H}}{@{1 - o}} = @{fix(H * (1 - f), 1)}\ \text{cm}$$
        takeaway: An upper liquid adds buoyancy too, even though it touches only the top and sides.
      - id: sloping-gate
        title: Holding a sloping gate shut
        skill: 5
        kind: chain
        variants:
          - {t: 2, L: 3, b: 2, a: 30}
          - {t: 1.5, L: 2, b: 1.5, a: 50}
          - {t: 1, L: 2.4, b: 3, a: 60}
        let:
          c: t + L / 2 * sind(a)
          F: 9.81 * c * L * b
          Y: c / sind(a)
          s: L^2 / (12 * Y)
          X: round(L * cosd(a), 3)
          Z: round(L * sind(a), 3)
        prompt: |
          A light rectangular gate, @{L} m long and @{b} m wide, slopes at @{a}° to the horizontal. It is hinged along its top edge H, @{t} m below the water surface, and has air behind it. What force $P$, normal to the gate at its bottom edge, holds it shut? Water weighs 9.81 kN/m³.
        figures:
          - alt: Water lies above a gate that slopes down from a hinge H, @{t} m deep. A force P pushes on its lower edge from the dry side.
            diagram: |
              height 180
              polygon -2,0 0,0 @{X},@{Z} @{X},@{Z + t} -2,@{Z + t} blue fill
              ground -2,0 -0.1,0
              beam 0,0 @{X},@{Z}
              point @{X},@{Z} "H" open below-right
              arrow 1.1<@{a - 90} 0.1<@{a - 90} "P" orange tail
              dim @{X},@{Z} @{X},@{Z + t} "@{t} m" right
        number:
          answer: F * (L / 2 + s) / L
          significant: 3
          unit: kN
          slips:
            - value: F / 2
              why: That puts the water's force at the centroid. It acts farther from the hinge.
            - value: 2 * F / 3
              why: The two-thirds point applies only when the top edge is at the free surface.
        verify: near(answer * L, integrate(f(x) = 9.81 * (t + x * sind(a)) * b * x, 0, L))
        steps:
          - title: Find the water's force from the depth of the centroid
            text: |
              The centroid is halfway down the slope.
              $$@{t} + @{L / 2} \times \sin(@{a}^\circ) \approx @{sig(c, 4)}\ \text{m}$$
              The area is @{L * b} m².
              $$9.81 \times @{sig(c, 4)} \times @{L * b} \approx @{sig(F, 4)}\ \text{kN}$$
          - title: Locate the center of pressure
            text: |
              Along the gate's plane, the centroid lies $h_c/\sin\theta \approx @{sig(Y, 4)}$ m from the surface. The force acts beyond it by
              $$\frac{@{L}^2}{12 \times @{sig(Y, 4)}} \approx @{fix(s, 3)}\ \text{m}$$
          - title: Take moments about the hinge
            text: |
              The water's lever arm is half the gate plus that offset, and $P$ has the whole length.
              $$P = \frac{@{sig(F, 4)} \times @{fix(L / 2 + s, 3)}}{@{L}} \approx @{sig(F * (L / 2 + s) / L, 3)}\ \text{kN}$$
        takeaway: Use vertical depth for the size of the force, and slant distance for its position.
      - id: self-opening-gate
        title: A gate that opens by itself
        skill: 5
        kind: chain
        variants:
          - {L: 2, p: 0.9}
          - {L: 3, p: 1.3}
          - {L: 1.2, p: 0.55}
        let:
          s: L / 2 - p
          Y: L^2 / (12 * s)
        prompt: |
          A vertical rectangular gate @{L} m tall closes an opening at the foot of a dam, with air behind it. It turns on a horizontal pivot @{p} m above the floor, and a stop keeps its bottom edge from swinging outward. At what water depth $d$ does it start to open?
        figures:
          - alt: Water of depth d stands against a wall. The gate at the foot of the wall has a pivot just below its middle, and a stop on the dry side of its bottom edge.
            diagram: |
              height 170
              rect 0,0 4,4.4 blue fill
              ground 0,0 6.5,0
              rect 3.95,2.25 4.4,5 gray fill
              line 4,0 4,2.2 orange thick
              rect 4.08,0 4.4,0.3 gray fill
              point 4,0.95 "pivot" right
              dim 0,0 0,4.4 "d" left
        number:
          answer: Y + L / 2
          significant: 3
          unit: m
          slips:
            - value: Y
              why: That is the depth of the gate's centroid, not of the floor.
            - value: 3 * p
              why: That uses the pressure triangle on the whole dam, but only the part on the gate turns it.
        verify: abs(integrate(f(z) = (answer - z) * (z - p), 0, L)) < 1e-7
        steps:
          - title: Decide what tips the balance
            text: |
              Rising water moves the center of pressure up toward the centroid. Once it passes the pivot, the top swings out. The offset is then
              $$@{L / 2} - @{p} = @{s}\ \text{m}$$
          - title: Find the centroid depth that gives this offset
            text: |
              The offset is $L^2/(12y_c)$, so
              $$y_c = \frac{@{L}^2}{12 \times @{s}} \approx @{sig(Y, 4)}\ \text{m}$$
          - title: Measure down to the floor
            text: |
              The floor is half a gate below the centroid.
              $$d = @{sig(Y, 4)} + @{L / 2} \approx @{sig(Y + L / 2, 3)}\ \text{m}$$
        takeaway: The deeper a gate lies, the closer its center of pressure comes to its centroid.
