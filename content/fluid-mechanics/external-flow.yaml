skills:
  - Estimate a boundary layer's thickness and where it turns turbulent
  - Find the skin friction drag of a flat surface
  - Predict where and why a flow separates
  - Get drag and power from a drag coefficient
  - Find the terminal speed of a sphere
  - Use a lift curve to find lift and stall speed
lessons:
  - id: boundary-layers
    title: Boundary Layers on Plates
    cards:
      - title: A thin layer that grows
        text: |
          A surface slows the fluid only in a thin **boundary layer**. At a distance $x$ from the leading edge of a flat plate, its state depends on $\text{Re}_x = Ux/\nu$. It typically turns turbulent near $5 \times 10^5$.

          While it is laminar, its thickness is
          $$\delta = \frac{5x}{\sqrt{\text{Re}_x}}$$
          If it is turbulent from near the edge, $\delta = 0.37x/\text{Re}_x^{0.2}$. Water at 0.1 m/s reaches a Reynolds number of 10,000 after 0.1 m, where the layer is 5 mm thick.
        figures:
          - alt: Along a plate, a laminar layer thickens slowly. After transition, the turbulent layer thickens much faster.
            diagram: |
              height 120
              ground 0,0 10,0
              curve 0,0 0.5,0.3 2,0.6 4.5,0.9 blue
              curve 4.5,0.9 6,1.5 8,2 10,2.4 orange
              arrow 0,2.4 2,2.4 "U" white
              text 2.6,1.3 "laminar"
              text 8,0.8 "turbulent"
      - title: Adding up the shear
        text: |
          The **skin friction** on a plate of length $L$ along the flow is
          $$D = C_f \cdot \tfrac12\rho U^2A$$
          Here $A$ is the wetted area, counting both sides if both are wet. With the Reynolds number based on $L$, a laminar layer has $C_f = 1.328/\sqrt{\text{Re}}$. One that is turbulent from the edge has $C_f = 0.074/\text{Re}^{0.2}$.

          At a Reynolds number of 100,000, these give 0.0042 and 0.0074. In either kind of layer, the stress is greatest at the front, where the layer is thinnest.
    problems:
      - id: transition-point
        title: Where a layer turns turbulent
        skill: 1
        variants:
          - {U: 20, r: 1.2, mu: 1.8}
          - {U: 60, r: 0.82, mu: 1.66}
          - {U: 12, r: 1.1, mu: 1.95}
        let:
          nu: mu / r / 1e5
        prompt: |
          Air with $\rho = @{r}$ kg/m³ and $\mu = @{mu} \times 10^{-5}$ Pa·s flows at @{U} m/s along a smooth, flat panel. How far from the leading edge does the boundary layer turn turbulent, if it does so at a Reynolds number of $5 \times 10^5$?
        number:
          answer: 5e5 * nu / U
          significant: 3
          unit: m
          slips:
            - value: 5 * mu / U
              why: That uses the dynamic viscosity where the kinematic one belongs.
            - value: 1e6 * nu / U
              why: That uses half of the stream's speed, but the number is defined with the speed outside the layer.
        verify: near(r * U * answer / (mu * 1e-5), 5e5)
        steps:
          - title: Combine the two properties of the air
            text: |
              The Reynolds number needs only their ratio, $\nu = \mu/\rho$. In m²/s,
              $$\frac{@{mu} \times 10^{-5}}{@{r}} \approx @{sci(nu, 4)}$$
          - title: Find how fast the Reynolds number grows
            text: |
              Each meter from the leading edge adds $U/\nu$, which is @{sci(U / nu, 4)}.
          - title: Find where it reaches the limit
            text: |
              The layer is laminar up to this distance.
              $$x = \frac{5 \times 10^5}{@{sci(U / nu, 4)}} \approx @{sig(5e5 * nu / U, 3)}\ \text{m}$$
        takeaway: On a plate, the Reynolds number grows with distance, so one flow can be both laminar and turbulent.
      - id: thickness-rescaled
        title: A layer measured again
        skill: 1
        variants:
          - {d: 2, a: 0.05, b: 0.45, k: 2}
          - {d: 3, a: 0.1, b: 0.2, k: 3}
          - {d: 4, a: 0.15, b: 0.6, k: 1.5}
        prompt: |
          A laminar boundary layer is @{d} mm thick, @{a} m from the leading edge of a flat plate. The stream is made @{k} times as fast. How thick is the layer now at @{b} m, where it is still laminar?
        choice:
          show: '@{sig(it, 3)} mm'
          right: {value: d * sqrt(b / a / k)}
          wrong:
            - value: d * sqrt(b / a * k)
              why: That thickens the layer with speed, but faster fluid has less time to be slowed.
            - value: d * sqrt(b / a)
              why: That allows for the new position but not for the new speed.
            - value: d * b / a / sqrt(k)
              why: That makes the layer grow in proportion to $x$, overlooking the $x$ inside the Reynolds number.
        verify: T(x, u) = 5 * x / sqrt(u * x / 1.5e-5); near(answer / d, T(b, 4 * k) / T(a, 4))
        steps:
          - title: Expose how the thickness depends on distance and speed
            text: |
              Writing out the Reynolds number cancels part of the $x$ on top.
              $$\delta = 5\sqrt{\frac{\nu x}{U}}$$
          - title: Compare the travel times
            text: |
              The quotient $x/U$ is the time that viscosity has had to act. It changes by the factor
              $$\frac{@{b}}{@{a} \times @{k}} \approx @{sig(b / a / k, 4)}$$
          - title: Scale the measured thickness
            text: |
              It goes as the square root of that time.
              $$@{d}\sqrt{@{sig(b / a / k, 4)}} \approx @{sig(d * sqrt(b / a / k), 3)}\ \text{mm}$$
        takeaway: A laminar layer grows as the square root of the time that the fluid has spent beside the plate.
      - id: fin-friction
        title: Friction on a thin fin
        skill: 2
        kind: chain
        variants:
          - {L: 0.2, b: 0.6, U: 1.8}
          - {L: 0.1, b: 0.5, U: 2.5}
          - {L: 0.16, b: 0.9, U: 1}
        let:
          N: round(1e6 * U * L)
          C: 1.328 / sqrt(N)
          F: 1000 * U^2 * L * b
        prompt: |
          A thin, flat fin measures @{L} m along the flow and @{b} m across it. It moves edge-on at @{U} m/s through water ($\rho = 1000$ kg/m³, $\nu = 10^{-6}$ m²/s). Find its friction drag.

          Use $C_f = 1.328/\sqrt{\text{Re}}$ below a Reynolds number of $5 \times 10^5$, and $0.074/\text{Re}^{0.2}$ above it.
        number:
          answer: C * F
          significant: 3
          unit: N
          slips:
            - value: C * F / 2
              why: That counts only one side of the fin.
            - value: 0.074 / (1e6 * U * b)^0.2 * F
              why: That bases the Reynolds number on the span. The layer grows along the flow.
        verify: near(answer, 2 * b * integrate(f(x) = 0.332 * 1000 * U^2 / sqrt(1e6 * U * x), 0, L), 1e-4)
        steps:
          - title: Find the state of the layer at the trailing edge
            text: |
              Use the length along the flow. The layer is laminar all the way, since
              $$\text{Re} = \frac{@{U} \times @{L}}{10^{-6}} = @{commas(N)}$$
          - title: Find the average friction coefficient
            text: |
              The square root of the Reynolds number is @{sqrt(N)}.
              $$C_f = \frac{1.328}{@{sqrt(N)}} \approx @{sig(C, 4)}$$
          - title: Apply it to the whole wetted area
            text: |
              The two sides total @{2 * L * b} m², and $\tfrac12\rho U^2$ is @{500 * U^2} Pa. In newtons,
              $$@{sig(C, 4)} \times @{500 * U^2} \times @{2 * L * b} \approx @{sig(C * F, 3)}$$
        takeaway: The length along the flow sets the friction coefficient, and the whole wetted area carries it.
      - id: turned-plate
        title: Turning a plate in its own plane
        skill: 2
        kind: chain
        variants:
          - {k: 4, F: 0.6}
          - {k: 3, F: 0.8}
          - {k: 2, F: 0.5}
        prompt: |
          A thin rectangular plate is @{k} times as long as it is wide. With its long side along a stream, its friction drag is @{F} N. It is turned so that its short side lies along the same stream, still edge-on. Find the new drag, if the boundary layer is laminar both times.
        figures:
          - alt: Seen from above, a stream skims over a plate that lies lengthwise, and over the same plate turned crosswise.
            diagram: |
              height 130
              arrow -2,0.5 -0.6,0.5 gray
              arrow -2,-0.5 -0.6,-0.5 gray
              rect 0,-0.5 @{k},0.5 blue fill
              rect @{k + 2},@{-k / 2} @{k + 3},@{k / 2} orange fill
              text @{k / 2},-1 "before"
              text @{k + 2.5},@{-k / 2 - 0.5} "after"
        number:
          answer: F * sqrt(k)
          significant: 3
          unit: N
          slips:
            - value: F
              why: The area is the same, but more of it now lies near the leading edge, where the stress is high.
            - value: F / sqrt(k)
              why: That shortens the plate without making it wider.
        verify: near(answer / F, k * integrate(f(x) = 1 / sqrt(x), 0, 1) / integrate(g(x) = 1 / sqrt(x), 0, k), 1e-4)
        steps:
          - title: Find which factor of the drag changes
            text: |
              The area and the dynamic pressure are the same as before. Only the friction coefficient can differ.
          - title: Compare the coefficients
            text: |
              The length along the flow, and so the Reynolds number, is divided by @{k}. A laminar $C_f$ goes as $1/\sqrt{\text{Re}}$, so it is multiplied by $\sqrt{@{k}}$.
          - title: Scale the drag
            text: |
              The layer has less room to thicken, so it drags harder.
              $$@{F}\sqrt{@{k}} \approx @{sig(F * sqrt(k), 3)}\ \text{N}$$
        takeaway: For a given area, a longer leading edge means more laminar friction.
      - id: last-rail-car
        title: Friction on the last car of a train
        skill: 2
        kind: chain
        variants:
          - {n: 4, F: 2400}
          - {n: 6, F: 5000}
          - {n: 3, F: 1500}
        let:
          s: ((n - 1) / n)^0.8
        prompt: |
          The sides and roof of a train of @{n} equal cars act as one smooth flat plate. Its boundary layer is turbulent from the front, with an average $C_f = 0.074/\text{Re}^{0.2}$. The friction on the whole train is @{F} N. How much acts on the last car?
        number:
          answer: F * (1 - s)
          significant: 3
          unit: N
          slips:
            - value: F / n
              why: That shares the drag equally, but the stress falls as the layer thickens.
            - value: F / n^0.8
              why: That starts a fresh layer on the car, which is true only of the front one.
        verify: near(answer / F, integrate(f(x) = x^(-0.2), n - 1, n) / integrate(g(x) = x^(-0.2), 0, n), 1e-4)
        steps:
          - title: Find how drag grows with the length from the front
            text: |
              The area goes as $L$ and the coefficient as $L^{-0.2}$, so the drag goes as $L^{0.8}$.
          - title: Find the share of all the cars ahead
            text: |
              The formula applies only to a stretch that starts at the leading edge.
              $$\left(\frac{@{n - 1}}{@{n}}\right)^{0.8} \approx @{fix(s, 4)}$$
          - title: Give the remainder to the last car
            text: |
              It rides in air that the others have already set moving.
              $$@{F}(1 - @{fix(s, 4)}) \approx @{sig(F * (1 - s), 3)}\ \text{N}$$
        takeaway: To find the friction on a rear section, subtract the front part's from that of the whole.
  - id: separation-and-drag
    title: Separation and Drag
    cards:
      - title: A layer that cannot climb
        text: |
          Where the outer flow slows down, its pressure rises. This **adverse pressure gradient** also acts on the slow fluid near the wall, which may stop and reverse. The layer then **separates**, leaving a wake of low pressure that causes **pressure drag**. A falling pressure keeps the layer attached.

          A long, tapering tail makes the rise gentle. Turbulence helps too, by mixing fast fluid down to the wall. So a turbulent layer has more skin friction, but separates later.
        figures:
          - alt: Flow follows the front of a cylinder, leaves it near the top and bottom, and encloses a wide wake.
            diagram: |
              height 120
              circle 0,0 1.2 gray fill
              curve -4,0.4 -2,0.65 -0.2,1.35 2,1.6 4.5,1.7 blue arrow
              curve -4,-0.4 -2,-0.65 -0.2,-1.35 2,-1.6 4.5,-1.7 blue arrow
              text 3,0 "wake"
      - title: The drag coefficient
        text: |
          A measured **drag coefficient** covers both friction and pressure drag.
          $$D = C_D \cdot \tfrac12\rho V^2A$$
          For a blunt body, $A$ is the **frontal** area, as seen from upstream. The speed $V$ is relative to the fluid. The power that a vehicle spends is the drag times its speed over the ground.

          A van with $C_DA = 1.5$ m², at 20 m/s in still air of density 1.2 kg/m³, has a drag of $1.5 \times 240 = 360$ N. That takes 7.2 kW.
    problems:
      - id: road-to-separation
        title: How a wake forms
        skill: 3
        prompt: |
          Air passes the point of lowest pressure on a round chimney. Put these events in order, so that each causes the next.
        order:
          - text: The pressure along the wall starts to rise
            why: Beyond its fastest point, the outer flow slows and regains pressure.
          - text: The slow air nearest the wall comes to rest
            why: It has too little momentum to keep moving against the rising pressure.
          - text: Backflow lifts the layer off the surface
            why: Once that air has stopped, the same pressure pushes it upstream.
          - text: A broad wake leaves the rear at low pressure
            why: The detached flow no longer closes in behind to recover its pressure.
        steps:
          - title: Start with what the outer flow imposes
            text: |
              It slows as the chimney curves away, so by Bernoulli's equation its pressure climbs. The thin layer feels the same pressure.
          - title: Find the air that gives way soonest
            text: |
              Friction has drained the momentum next to the wall. That air stops, and then reverses and wedges the layer away.
          - title: Follow the effect on the body
            text: |
              The pressure recovery ends at separation, so the rear is pushed less than the front.
        takeaway: Separation needs both a rising pressure and a layer that friction has slowed.
      - id: where-it-can-separate
        title: Reading the flow along a surface
        skill: 3
        prompt: |
          The graph shows the speed $U$ just outside the boundary layer, along a smooth body. At which marked point is the layer most at risk of separating?
        figures:
          - alt: The speed rises steeply through P, where it is low, and gently through Q. It is level at its highest value at R, and falls steeply through S.
            plot: |
              x 0..10 "Distance along surface" bare
              y 0..10 "U" bare
              axes height=150 nogrid
              fn 8*sin(pi*x/9) on=0..4.5 blue
              line 4.5,8 6.5,8 blue
              fn 6 + 2*cos(pi*(x - 6.5)/3) on=6.5..9.5 blue
              point 0.9,8*sin(pi*0.1) "P" right
              point 3,8*sin(pi/3) "Q" above-left
              point 5.3,8 "R" above
              point 8,6 "S" above-right
        choice:
          right: Point S
          wrong:
            - text: Point P
              why: The flow is slow there but accelerating, so the pressure pushes the layer forward.
            - text: Point Q
              why: The acceleration is easing, but the pressure is still falling.
            - text: Point R
              why: The pressure is lowest there, but it is the gradient that matters, and that is zero.
        steps:
          - title: Turn the speeds into pressures
            text: |
              Outside the layer, $p + \tfrac12\rho U^2$ is constant. So the pressure moves opposite to the speed.
          - title: Find the sign of the gradient at each point
            text: |
              The pressure is falling at P and Q, level at R, and rising at S.
          - title: Pick the place where the wall flow is pushed backward
            text: |
              Only a rising pressure can reverse the fluid next to the wall, so the risk is at S.
        takeaway: A boundary layer is in danger where the outer flow slows, not where it is slow.
      - id: roughened-ball
        title: A rough ball with less drag
        skill: 3
        prompt: |
          A smooth ball is tested at a Reynolds number of 150,000. A thin wire ring is then glued around its front half, and at the same speed its drag falls by more than half. Why?
        choice:
          right: The layer turns turbulent and separates later
          wrong:
            - text: The layer turns turbulent and has less friction
              why: A turbulent layer has more skin friction. The saving is in pressure drag.
            - text: The layer stays laminar over more of the ball
              why: An obstacle disturbs the layer, which hastens transition.
            - text: The layer separates sooner and wets less area
              why: Earlier separation widens the wake, which raises the drag of a blunt body.
        steps:
          - title: Identify the main source of a ball's drag
            text: |
              The laminar layer separates near the widest point. The broad wake causes nearly all of the drag, and friction very little.
          - title: Find what the wire does to the layer
            text: |
              It trips the layer into turbulence, which carries fast air down to the surface.
          - title: Weigh the gain against the cost
            text: |
              The layer now clings farther around the back. The narrower wake saves far more than the extra friction costs.
        takeaway: Tripping a boundary layer can pay on a blunt body, where pressure drag dominates.
      - id: cyclist-in-headwind
        title: Cycling into a headwind
        skill: 4
        kind: chain
        variants:
          - {V: 8, w: 4, C: 0.9, A: 0.4}
          - {V: 6, w: 5, C: 1.1, A: 0.5}
          - {V: 10, w: 3, C: 0.8, A: 0.35}
        let:
          q: 0.6 * (V + w)^2
          D: C * A * q
        prompt: |
          A cyclist rides at @{V} m/s into a headwind of @{w} m/s. Her frontal area is @{A} m², her drag coefficient is @{C}, and the air's density is 1.2 kg/m³. What power must she supply to overcome the drag?
        number:
          answer: D * V
          significant: 3
          unit: W
          slips:
            - value: D * (V + w)
              why: That multiplies by the airspeed, but her wheels push on the road.
            - value: 0.6 * C * A * V^3
              why: That is the power in still air.
        verify: near(answer * 1000 / V, integrate(f(x) = C * A * 1.2 * (V + w)^2 / 2, 0, 1000))
        steps:
          - title: Find the dynamic pressure that she feels
            text: |
              The air meets her at $@{V} + @{w} = @{V + w}$ m/s.
              $$0.5 \times 1.2 \times @{V + w}^2 = @{q}\ \text{Pa}$$
          - title: Find the drag
            text: |
              The coefficient goes with the frontal area.
              $$@{C} \times @{A} \times @{q} \approx @{sig(D, 4)}\ \text{N}$$
          - title: Find the rate at which she works against it
            text: |
              She moves that force @{V} m along the road each second.
              $$@{sig(D, 4)} \times @{V} \approx @{sig(D * V, 3)}\ \text{W}$$
        takeaway: Airspeed sets the drag, and ground speed turns it into a rider's power.
      - id: water-tower-moment
        title: Wind on a water tower
        skill: 4
        kind: chain
        variants:
          - {D: 12, d: 3, H: 25, V: 35}
          - {D: 10, d: 2.5, H: 30, V: 30}
          - {D: 14, d: 4, H: 20, V: 40}
        let:
          q: 0.0006 * V^2
          S: 0.2 * q * pi * D^2 / 4
          C: 0.7 * q * d * H
          M: S * (H + D / 2) + C * H / 2
        prompt: |
          A spherical tank of diameter @{D} m ($C_D = 0.2$) sits on a round column @{H} m tall and @{d} m in diameter ($C_D = 0.7$). A uniform @{V} m/s wind of density 1.2 kg/m³ blows on both. Treating the parts separately, find the overturning moment at the base.
        figures:
          - alt: Wind blows on a sphere of diameter @{D} m that rests on top of a column @{H} m tall.
            diagram: |
              height 170
              ground -18,0 16,0
              rect @{-d / 2},0 @{d / 2},@{H} gray fill
              circle 0,@{H + D / 2} @{D / 2} blue fill
              arrow -19,8 -10,8 orange
              arrow -19,18 -10,18 orange
              arrow -19,28 -10,28 orange
              dim 7,0 7,@{H} "@{H} m" right
              dim 7,@{H} 7,@{H + D} "@{D} m" right
        number:
          answer: M
          significant: 3
          unit: kN·m
          slips:
            - value: M + C * H / 2
              why: That puts the column's drag at its top, but it is spread evenly along the height.
            - value: M - S * D / 2
              why: That puts the tank's drag at the top of the column, not at the center of the sphere.
        verify: near(1000 * answer / (0.6 * V^2), integrate(f(z) = 0.7 * d * z, 0, H) + integrate(g(z) = 0.2 * 2 * sqrt(abs(z * (D - z))) * (H + z), 0, D), 1e-4)
        steps:
          - title: Find the dynamic pressure and the frontal areas
            text: |
              The wind has $\tfrac12\rho V^2 = @{q}$ kPa. It sees the tank as a circle of @{sig(pi * D^2 / 4, 4)} m², and the column as a rectangle of @{d * H} m².
          - title: Find the drag on each part
            text: |
              In kilonewtons, the tank and the column take
              $$0.2 \times @{q} \times @{sig(pi * D^2 / 4, 4)} \approx @{sig(S, 4)}$$
              $$0.7 \times @{q} \times @{d * H} \approx @{sig(C, 4)}$$
          - title: Give each force its own lever arm
            text: |
              Each acts at the middle of its part. In kN·m,
              $$@{sig(S, 4)} \times @{H + D / 2} + @{sig(C, 4)} \times @{H / 2} \approx @{sig(M, 3)}$$
        takeaway: Split a structure into simple shapes, each with its own coefficient, area and lever arm.
  - id: falling-and-flying
    title: Falling and Flying
    cards:
      - title: Drag catches up with weight
        text: |
          At **terminal speed**, drag equals weight minus buoyancy. For a sphere of diameter $d$ and density $\rho_s$,
          $$D = (\rho_s - \rho)\,g\,\frac{\pi d^3}{6}$$
          The drag law depends on $\text{Re} = \rho Vd/\mu$. Below about 1, **Stokes' law** gives $D = 3\pi\mu Vd$, so doubling the diameter makes the fall four times as fast.

          Otherwise use $D = C_D \cdot \tfrac12\rho V^2A$, with $A = \pi d^2/4$. Since the speed is unknown, assume a law, solve, and then check the Reynolds number.
      - title: Lift rises with angle, up to a point
        text: |
          A wing of planform area $S$, as seen from above, has the lift
          $$L = C_L \cdot \tfrac12\rho V^2S$$
          The **lift coefficient** climbs almost linearly with the angle of attack, until the flow separates and the wing **stalls**.

          In level flight, lift equals weight, so flying slower needs a larger $C_L$. The peak of the curve sets the **stall speed**. An aircraft that cruises at 60 m/s with a coefficient of 0.4, and can reach 1.6, stalls at 30 m/s.
    problems:
      - id: settling-silt
        title: Silt settling in a pond
        skill: 5
        variants:
          - {d: 20, H: 1.5}
          - {d: 40, H: 2}
          - {d: 10, H: 0.5}
        let:
          V: 1650 * 9.81 * (d / 1e6)^2 / 0.018
        prompt: |
          A spherical grain of silt, @{d} µm in diameter and of density 2650 kg/m³, sinks in still water ($\rho = 1000$ kg/m³, $\mu = 0.001$ Pa·s). Its drag is $3\pi\mu Vd$. How long does it take to settle @{H} m? Use $g = 9.81$ m/s².
        number:
          answer: H / V / 60
          significant: 3
          unit: min
          slips:
            - value: H / V / 60 * 1650 / 2650
              why: That leaves out the buoyancy, which carries over a third of the grain's weight.
            - value: H / V / 15
              why: That puts the radius into a formula that is written for the diameter.
        verify: s = d / 1e6; near((3 * pi * 0.001 * H / (60 * answer) * s + 9810 * pi * s^3 / 6) / (2650 * 9.81 * pi * s^3 / 6), 1)
        steps:
          - title: Balance the drag against the submerged weight
            text: |
              So small a grain reaches terminal speed almost at once. Dividing $(\rho_s - \rho)g\pi d^3/6$ by $3\pi\mu d$ gives
              $$V = \frac{(\rho_s - \rho)\,g\,d^2}{18\mu}$$
          - title: Evaluate the speed and check the law
            text: |
              The excess density is 1650 kg/m³, and $d^2$ is @{sci((d / 1e6)^2, 2)} m². So the grain sinks at @{sig(1000 * V, 4)} mm/s. Its Reynolds number is only @{sig(V * d, 2)}, well within Stokes' range.
          - title: Find the time to cover the depth
            text: |
              Work in millimeters, with 60 seconds to the minute.
              $$\frac{@{1000 * H}}{@{sig(1000 * V, 4)} \times 60} \approx @{sig(H / V / 60, 3)}\ \text{min}$$
        takeaway: In Stokes flow, a grain of half the size takes four times as long to settle.
      - id: stall-speed
        title: The slowest level flight
        skill: 6
        variants:
          - {m: 1100, S: 16, C: 1.4, r: 1.2}
          - {m: 600, S: 12, C: 1.2, r: 1.1}
          - {m: 2400, S: 20, C: 1.6, r: 1}
        let:
          a: round(10 * C)
          V: sqrt(19.62 * m / (r * S * C))
        prompt: |
          An airplane of mass @{m} kg has @{S} m² of wing with this lift curve. Find its stall speed in level flight, in air of density @{r} kg/m³. Use $g = 9.81$ m/s².
        figures:
          - alt: The lift coefficient rises from 0.2 at zero angle to a peak of @{C} at @{a} degrees, and then falls.
            plot: |
              x 0..20 "Angle of attack (°)" step=4
              y 0..1.8 "C_L" step=0.2
              axes height=190
              fn 0.2 + 0.1*x on=0..@{a - 4} blue
              fn @{C} - (x - @{a})^2/80 on=@{a - 4}..@{a + 4} blue
        number:
          answer: V
          significant: 3
          unit: m/s
          slips:
            - value: V / sqrt(9.81)
              why: That sets the lift equal to the mass, not to the weight.
            - value: V / sqrt(2)
              why: That leaves the half out of the dynamic pressure.
        verify: near(C * r * answer^2 / 2 * S / 9.81, m)
        steps:
          - title: Read the most that the wing can give
            text: |
              The slowest flight uses the peak of the curve, where $C_L = @{C}$.
          - title: Find the dynamic pressure that carries the weight
            text: |
              The lift is $C_LS$ times that pressure.
              $$\frac{@{m} \times 9.81}{@{C} \times @{S}} \approx @{sig(m * 9.81 / (C * S), 4)}\ \text{Pa}$$
          - title: Turn it into a speed
            text: |
              Any slower, and no angle gives enough lift.
              $$V = \sqrt{\frac{2 \times @{sig(m * 9.81 / (C * S), 4)}}{@{r}}} \approx @{sig(V, 3)}\ \text{m/s}$$
        takeaway: Stall speed is set by the weight per wing area and the peak lift coefficient.
      - id: hailstone-speed
        title: How fast hail falls
        skill: 5
        variants:
          - {d: 20, r: 1.2}
          - {d: 45, r: 1.1}
          - {d: 10, r: 1}
        let:
          V: sqrt(4 * 900 * 9.81 * d / 1000 / (1.5 * r))
        prompt: |
          A spherical hailstone of diameter @{d} mm and density 900 kg/m³ falls through air of density @{r} kg/m³, with $C_D = 0.5$. Find its terminal speed, ignoring buoyancy. Use $g = 9.81$ m/s².
        choice:
          show: '@{sig(it, 3)} m/s'
          right: {value: V}
          wrong:
            - value: V / 2
              why: That uses the whole surface of the sphere. The coefficient goes with its frontal area.
            - value: V / sqrt(2)
              why: That writes the drag with $\rho V^2$, without the half.
            - value: V * sqrt(2)
              why: That treats the diameter as the radius, in both the volume and the area.
        verify: R = d / 2000; near(answer, ode(f(t, v) = 9.81 - 0.25 * r * v^2 * pi * R^2 / (1200 * pi * R^3), 0, 0, 40), 1e-4)
        steps:
          - title: Set the drag equal to the weight
            text: |
              Drag acts on the frontal circle, and weight on the volume.
              $$C_D\,\frac{\rho V^2}{2}\,\frac{\pi d^2}{4} = \rho_sg\,\frac{\pi d^3}{6}$$
          - title: Isolate the speed
            text: |
              One factor of $d$ survives, so larger stones fall faster.
              $$V^2 = \frac{4\rho_sgd}{3C_D\rho}$$
          - title: Evaluate it in SI units
            text: |
              The squared speed is
              $$\frac{4 \times 900 \times 9.81 \times @{d / 1000}}{3 \times 0.5 \times @{r}} \approx @{sig(V^2, 4)}$$
              So the stone falls at @{sig(V, 3)} m/s.
        takeaway: With a constant drag coefficient, terminal speed grows as the square root of size.
      - id: cruise-angle
        title: The angle for level flight
        skill: 6
        kind: chain
        variants:
          - {W: 12, S: 16, V: 50, r: 1, z: 2}
          - {W: 18, S: 20, V: 50, r: 0.9, z: 2}
          - {W: 8.4, S: 12.5, V: 40, r: 1.2, z: 4}
        let:
          q: r * V^2 / 2
          C: 1000 * W / (q * S)
        prompt: |
          An airplane weighs @{W} kN and has @{S} m² of wing. Its lift curve is straight between the two marked points. What angle of attack does it need to fly level at @{V} m/s, in air of density @{r} kg/m³?
        figures:
          - alt: The lift coefficient rises in a straight line from 0 at −@{z} degrees to 1.2 at @{12 - z} degrees.
            plot: |
              x -6..12 "α (°)" step=2
              y 0..1.6 "C_L" step=0.4
              axes height=150
              line @{-z},0 @{12 - z},1.2 blue
              point @{-z},0
              point @{12 - z},1.2 "(@{12 - z}°, 1.2)" above
        number:
          answer: 10 * C - z
          decimals: 1
          unit: °
          slips:
            - value: 10 * C
              why: That is measured from the angle of zero lift, which is negative for this wing.
            - value: 5 * C - z
              why: That uses $\rho V^2$ as the dynamic pressure, which halves the coefficient needed.
        verify: near(1.2 * (answer + z) / 12 * 0.5 * r * V^2 * S, 1000 * W)
        steps:
          - title: Find the lift coefficient that carries the weight
            text: |
              The dynamic pressure is $\tfrac12\rho V^2 = @{q}$ Pa.
              $$C_L = \frac{@{1000 * W}}{@{q} \times @{S}} = @{C}$$
          - title: Get the slope of the lift curve
            text: |
              It gains 1.2 between $-@{z}^\circ$ and $@{12 - z}^\circ$, which is 0.1 for each degree.
          - title: Count up from the angle of zero lift
            text: |
              This wing already lifts at zero angle, so it needs less tilt.
              $$\alpha = -@{z} + \frac{@{C}}{0.1} = @{fix(10 * C - z, 1)}$$
              The angle is in degrees.
        takeaway: Lift is proportional to the angle measured from zero lift, not from the chord line.
      - id: bead-between-laws
        title: A bead too fast for Stokes' law
        skill: 5
        kind: chain
        variants:
          - {d: 0.5, S: 2.5}
          - {d: 1, S: 1.4}
          - {d: 0.8, S: 2.6}
        let:
          B: 4 / 3 * (S - 1) * 9.81 * d^3 * 1000
          N: (B / 18.5)^(1 / 1.4)
        prompt: |
          A bead of diameter @{d} mm and specific gravity @{S} sinks in water ($\nu = 10^{-6}$ m²/s). For Reynolds numbers from 2 to 500, take $C_D = 18.5/\text{Re}^{0.6}$. Find its terminal speed, with $g = 9.81$ m/s².
        number:
          answer: N / d
          significant: 3
          unit: mm/s
          slips:
            - value: B / 24 / d
              why: That uses Stokes' law, which gives too little drag at this Reynolds number.
            - value: (B * S / (S - 1) / 18.5)^(1 / 1.4) / d
              why: That balances the drag against the full weight, with no buoyancy.
        verify: near(answer / 1000, iterate(f(v) = sqrt(4 * (S - 1) * 9.81 * d / 1000 / (3 * 18.5 / (1000 * v * d)^0.6)), 0.1, 40))
        steps:
          - title: Write the balance of forces
            text: |
              Drag equals weight minus buoyancy. For a sphere of specific gravity $s$,
              $$C_DV^2 = \tfrac43(s - 1)\,gd$$
          - title: Form a group that does not contain the speed
            text: |
              Multiplying by $(d/\nu)^2$ turns $V^2$ into the square of the Reynolds number.
              $$C_D\,\text{Re}^2 = \frac{4(s - 1)\,gd^3}{3\nu^2}$$
              For this bead, the right side is @{sig(B, 4)}.
          - title: Bring in the drag law
            text: |
              The left side becomes $18.5\,\text{Re}^{1.4}$. The result lies within the law's range.
              $$\text{Re} = \left(\frac{@{sig(B, 4)}}{18.5}\right)^{1/1.4} \approx @{sig(N, 4)}$$
          - title: Recover the speed
            text: |
              Multiply by $\nu/d$, where $\nu$ is 1 mm²/s.
              $$V = \frac{@{sig(N, 4)}}{@{d}} \approx @{sig(N / d, 3)}\ \text{mm/s}$$
        takeaway: When the drag coefficient depends on the unknown speed, solve for the Reynolds number.
