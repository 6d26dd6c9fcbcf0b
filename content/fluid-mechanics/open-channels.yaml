skills:
  - Find the hydraulic radius of a channel
  - Use Manning's equation for uniform flow
  - Tell subcritical from supercritical flow
  - Work with specific energy and critical depth
  - Find the depth and loss of a hydraulic jump
  - Relate the flow over a weir to its head
lessons:
  - id: uniform-flow
    title: Uniform Flow
    cards:
      - title: Area for each meter of boundary
        text: |
          Gravity pulls on the whole flow area $A$, while friction acts along the **wetted perimeter** $P$. That includes the bed and banks, but not the free surface. Their ratio is the **hydraulic radius**.
          $$R = \frac{A}{P}$$
          A rectangular channel 6 m wide and 1 m deep has $R = 6/8 = 0.75$ m. In a very wide channel the banks hardly count, and $R$ is simply the depth.
        figures:
          - alt: Water 1 m deep fills a rectangular channel 6 m wide. The wetted bed and walls are drawn thick.
            diagram: |
              height 100
              rect 0,0 6,1 "A" blue fill
              line 0,1.5 0,0 6,0 6,1.5 gray
              line 0,1 0,0 6,0 6,1 orange thick
              dim 0,0 6,0 "6 m" below
              dim 6,0 6,1 "1 m" right
      - title: Manning's equation
        text: |
          In a long channel, the flow settles at the **normal depth**, where friction balances the pull down the slope. In meters and seconds,
          $$V = \frac{1}{n}\,R^{2/3}\,S^{1/2}$$
          Here $S$ is the fall divided by the length. The roughness $n$ is about 0.013 for concrete and 0.035 for a river. The discharge is $Q = VA$.

          With $R = 1$ m, $n = 0.02$ and a fall of 0.9 m per kilometer,
          $$V = \frac{\sqrt{0.0009}}{0.02} = 1.5\ \text{m/s}$$
    problems:
      - id: four-sections
        title: Four sections of equal depth
        skill: 1
        variants:
          - {y: 1.2}
          - {y: 2.4}
        prompt: |
          The water is @{y} m deep in each of these conduits. Match each to its hydraulic radius.
        match:
          - left: A very wide, flat river
            right: '@{y} m'
            why: Each meter of bed carries a column of the full depth.
          - left: A round pipe, half full
            right: '@{y / 2} m'
            why: The depth is the radius $r$, and $\pi r^2/2$ over $\pi r$ is $r/2$.
          - left: A rectangular flume @{y} m wide
            right: '@{y / 3} m'
            why: The square of water is wetted on three sides.
          - left: A round pipe, just full
            right: '@{y / 4} m'
            why: The depth is the diameter, and the whole circle is wetted.
        steps:
          - title: Divide area by wetted perimeter for the flat beds
            text: |
              A rectangle of width $b$ gives $by/(b + 2y)$. That approaches $y$ for a wide river, and equals $y/3$ when $b = y$.
          - title: Do the same for a circle
            text: |
              A full circle gives $r/2$. Half of one has half the area and half the perimeter, so it gives $r/2$ too.
          - title: Relate each pipe's radius to the depth
            text: |
              The half-full pipe has a radius of @{y} m, and the full one only @{y / 2} m. Their hydraulic radii are @{y / 2} m and @{y / 4} m.
        takeaway: The more a boundary wraps around the water, the smaller the hydraulic radius for its depth.
      - id: trapezoid-radius
        title: The hydraulic radius of a canal
        skill: 1
        variants:
          - {b: 4, y: 1.5, m: 2}
          - {b: 3, y: 2, m: 1.5}
          - {b: 5, y: 1.2, m: 2.5}
        let:
          A: (b + m * y) * y
          s: y * sqrt(1 + m^2)
        prompt: |
          A trapezoidal canal has a bed @{b} m wide, and banks that run @{m} m across for each meter of rise. The water is @{y} m deep. Find the hydraulic radius.
        figures:
          - alt: A trapezoidal canal has a @{b} m bed and holds water @{y} m deep.
            diagram: |
              height 120
              polygon 0,0 @{b},0 @{b + m * y},@{y} @{-m * y},@{y} blue fill
              line @{-m * (y + 0.3)},@{y + 0.3} 0,0 @{b},0 @{b + m * (y + 0.3)},@{y + 0.3} white thick
              dim 0,0 @{b},0 "@{b} m" below
              dim 0.2,0 0.2,@{y} "@{y} m" right
        number:
          answer: A / (b + 2 * s)
          significant: 3
          unit: m
          slips:
            - value: A / (b + 2 * y)
              why: That counts each bank by its height, not by its sloping length.
            - value: A / (2 * b + 2 * s + 2 * m * y)
              why: That includes the free surface in the wetted perimeter.
        verify: near(answer * (b + 2 * y / sin(atan(1 / m))), integrate(f(z) = b + 2 * m * z, 0, y))
        steps:
          - title: Find the flow area
            text: |
              Each bank adds @{m * y} m to the surface, so the average width is @{b + m * y} m.
              $$A = @{b + m * y} \times @{y} = @{A}\ \text{m}^2$$
          - title: Measure the wetted boundary
            text: |
              Each bank is the hypotenuse of its run and rise.
              $$\sqrt{@{m * y}^2 + @{y}^2} \approx @{sig(s, 4)}\ \text{m}$$
              With the bed, the two make @{sig(b + 2 * s, 4)} m.
          - title: Divide the area by the perimeter
            text: |
              The result is less than the depth, since the banks add friction.
              $$R = \frac{@{A}}{@{sig(b + 2 * s, 4)}} \approx @{sig(A / (b + 2 * s), 3)}\ \text{m}$$
        takeaway: Measure a wetted perimeter along the solid boundary, slopes included.
      - id: concrete-channel
        title: The discharge of a lined channel
        skill: 2
        variants:
          - {b: 3, y: 1.2, s: 1.6, n: 0.013}
          - {b: 5, y: 1.5, s: 0.4, n: 0.015}
          - {b: 2, y: 0.8, s: 2.5, n: 0.014}
        let:
          R: b * y / (b + 2 * y)
          k: sqrt(s / 1000)
          V: R^(2 / 3) * k / n
        prompt: |
          A rectangular channel @{b} m wide has a Manning's $n$ of @{n}, and falls @{s} m in each kilometer. Find its discharge in uniform flow at a depth of @{y} m.
        number:
          answer: V * b * y
          significant: 3
          unit: m³/s
          slips:
            - value: y^(2 / 3) * k / n * b * y
              why: That uses the depth as the hydraulic radius, which ignores the friction of the walls.
            - value: V
              why: That is the mean speed, which must still be multiplied by the area.
        verify: near(1000 * (n * answer)^2 * (b + 2 * y)^(4 / 3) / (b * y)^(10 / 3), s)
        steps:
          - title: Describe the section
            text: |
              The area is @{b * y} m², and the water touches the bed and two walls.
              $$R = \frac{@{b * y}}{@{b + 2 * y}} \approx @{sig(R, 4)}\ \text{m}$$
          - title: Find the speed at which friction balances gravity
            text: |
              The slope is @{s / 1000}, whose square root is @{k}.
              $$\frac{@{sig(R, 4)}^{2/3} \times @{k}}{@{n}} \approx @{sig(V, 4)}\ \text{m/s}$$
          - title: Multiply by the flow area
            text: |
              Manning's speed is the mean over the whole section.
              $$@{sig(V, 4)} \times @{b * y} \approx @{sig(V * b * y, 3)}\ \text{m}^3/\text{s}$$
        takeaway: Manning's equation takes the slope as a pure ratio and gives the mean speed.
      - id: self-cleaning-sewer
        title: The slope that keeps a sewer clean
        skill: 2
        kind: chain
        variants:
          - {D: 0.3, V: 0.75, L: 120}
          - {D: 0.2, V: 0.6, L: 90}
          - {D: 0.6, V: 0.9, L: 150}
        let:
          k: 0.013 * V / (D / 4)^(2 / 3)
        prompt: |
          A round sewer of bore @{D} m has a Manning's $n$ of 0.013. To keep solids moving, it must reach @{V} m/s in uniform flow when half full. How far must it fall over a length of @{L} m?
        number:
          answer: L * k^2
          significant: 3
          unit: m
          slips:
            - value: L * (0.013 * V)^2 / (D / 2)^(4 / 3)
              why: That uses the pipe's radius as the hydraulic radius, which is only half as large.
            - value: L * k
              why: That takes the square root of the slope for the slope itself.
        verify: near((pi * D^2 / 8 / (pi * D / 2))^(2 / 3) * sqrt(answer / L) / 0.013, V)
        steps:
          - title: Find the hydraulic radius when half full
            text: |
              The area $\pi D^2/8$ over the wetted arc $\pi D/2$ is $D/4$, or @{D / 4} m.
          - title: Solve Manning's equation for the slope
            text: |
              It gives $\sqrt{S} = nV/R^{2/3}$.
              $$\frac{0.013 \times @{V}}{@{D / 4}^{2/3}} \approx @{sig(k, 4)}$$
          - title: Turn the slope into a fall
            text: |
              Square to get the fall in each meter, and multiply by the length.
              $$@{sig(k, 4)}^2 \times @{L} \approx @{sig(L * k^2, 3)}\ \text{m}$$
        takeaway: The slope that a channel needs grows with the square of the speed.
      - id: flood-depth
        title: A flood in an overgrown channel
        skill: 2
        kind: chain
        variants:
          - {y: 1.2, k: 3, a: 0.025, b: 0.035}
          - {y: 0.8, k: 5, a: 0.03, b: 0.045}
          - {y: 1.5, k: 2, a: 0.025, b: 0.04}
        let:
          r: k * b / a
        prompt: |
          A very wide rectangular floodway flows uniformly at a depth of @{y} m, with a Manning's $n$ of @{a}. Years later, weeds have raised $n$ to @{b}, and a storm brings @{k} times the discharge. Find the new normal depth.
        choice:
          show: '@{sig(it, 3)} m'
          right: {value: y * r^0.6}
          wrong:
            - value: y * r
              why: That gives no credit for the higher speed of deeper water.
            - value: y * k^0.6
              why: That is the depth in the clean channel. The weeds slow the water and raise it further.
            - value: y * r^1.5
              why: That lets depth raise the speed, but forgets that it also enlarges the area.
        verify: Q(d, n) = 1e7 * d * (1e7 * d / (1e7 + 2 * d))^(2 / 3) / n; near(Q(answer, b), k * Q(y, a), 1e-5)
        steps:
          - title: Find how the discharge depends on the depth
            text: |
              In a wide channel, both the area and the hydraulic radius go as $y$. So on a fixed slope, $Q$ goes as $y^{5/3}/n$.
          - title: Combine the two changes
            text: |
              More flow and more roughness both call for more depth. They multiply $y^{5/3}$ by
              $$@{k} \times \frac{@{b}}{@{a}} = @{r}$$
          - title: Undo the power
            text: |
              The inverse of the power 5/3 is 0.6.
              $$@{y} \times @{r}^{0.6} \approx @{sig(y * r^0.6, 3)}\ \text{m}$$
        takeaway: Depth grows more slowly than discharge, because deeper water also moves faster.
  - id: critical-flow
    title: Waves and Critical Flow
    cards:
      - title: Faster or slower than a wave
        text: |
          A long, low wave crosses water of depth $y$ at the speed $\sqrt{gy}$, relative to the water. The **Froude number** compares the flow with it.
          $$\text{Fr} = \frac{V}{\sqrt{gy}}$$
          Below 1 the flow is **subcritical**, and waves can travel upstream. Above 1 it is **supercritical**, and they are swept away. Water 0.1 m deep at 2 m/s has a Froude number of about 2.

          If the section is not rectangular, replace $y$ by the mean depth, which is the area over the surface width.
      - title: Two depths for one energy
        text: |
          The **specific energy** is the head above the bed. In a rectangular channel that carries $q$ for each meter of width,
          $$E = y + \frac{q^2}{2gy^2}$$
          It is least at the **critical depth**, where the Froude number is 1.
          $$y_c = (q^2/g)^{1/3}, \quad E_\text{min} = 1.5\,y_c$$
          Any greater energy allows one deep, slow flow and one shallow, fast one. A smooth rise in the bed reduces $E$ by its own height. If that would leave less than the minimum, the water upstream backs up.
        figures:
          - alt: Depth is plotted against specific energy. A subcritical upper branch and a supercritical lower branch meet at the critical point, where the energy is least.
            plot: |
              x 0..4 "E" bare
              y 0..3.5 "y" bare
              axes height=140 nogrid
              param t + 0.5/t^2, t on=0.38..3.4 blue
              point 1.5,1 "critical" left
              text 3.2,2.1 "subcritical"
              text 3.1,0.85 "supercritical"
    problems:
      - id: critical-depth
        title: The critical depth of a channel
        skill: 4
        variants:
          - {Q: 18, b: 4}
          - {Q: 3, b: 2.5}
          - {Q: 48, b: 6}
        let:
          q: Q / b
          c: cbrt(q^2 / 9.81)
        prompt: |
          A rectangular channel @{b} m wide carries @{Q} m³/s. At what depth is its specific energy least? Use $g = 9.81$ m/s².
        number:
          answer: c
          significant: 3
          unit: m
          slips:
            - value: cbrt(Q^2 / 9.81)
              why: That uses the whole discharge, where the flow for one meter of width belongs.
            - value: 1.5 * c
              why: That is the least specific energy itself, which includes the velocity head.
        verify: near(answer, argmin(f(y) = y + (Q / (b * y))^2 / 19.62, 0.1, 5), 1e-4)
        steps:
          - title: Reduce the flow to one meter of width
            text: |
              Every such strip behaves alike.
              $$q = \frac{@{Q}}{@{b}} = @{q}\ \text{m}^2/\text{s}$$
          - title: Find the condition for the least energy
            text: |
              Differentiate $y + q^2/(2gy^2)$ with respect to the depth.
              $$1 - \frac{q^2}{gy^3} = 0$$
          - title: Solve for the depth
            text: |
              This is the critical depth, at which the water moves exactly as fast as a wave.
              $$y_c = \left(\frac{@{q}^2}{9.81}\right)^{1/3} \approx @{sig(c, 3)}\ \text{m}$$
        takeaway: Critical depth depends on the flow per width, and not on slope or roughness.
      - id: ditch-regime
        title: The state of flow in a V-shaped ditch
        skill: 3
        variants:
          - {y: 0.5, T: 2, Q: 0.95}
          - {y: 0.8, T: 2.4, Q: 1.44}
          - {y: 0.4, T: 2, Q: 0.64}
        let:
          A: T * y / 2
          V: Q / A
          F: V / sqrt(9.81 * y / 2)
        prompt: |
          A V-shaped ditch carries @{Q} m³/s. The water is @{y} m deep at the center and @{T} m wide at the surface. Find the Froude number and the state of the flow, with $g = 9.81$ m/s².
        figures:
          - alt: A triangular section of water is @{T} m wide at the top and @{y} m deep.
            diagram: |
              height 120
              polygon 0,0 @{T / 2},@{y} @{-T / 2},@{y} blue fill
              line @{-T / 2},@{y} 0,0 @{T / 2},@{y} white thick
              dim @{-T / 2},@{y} @{T / 2},@{y} "@{T} m" above
              dim @{T / 2},0 @{T / 2},@{y} "@{y} m" right
        choice:
          show: '@{fix(it[1], 2)}, @{(it[1] > 1) == (it[2] > 0) ? "supercritical" : "subcritical"}'
          right: {value: '[F, 1]'}
          wrong:
            - value: '[F / sqrt(2), 1]'
              why: That uses the depth at the center, but waves respond to the mean depth.
            - value: '[F, 0]'
              why: The number is right, but it is a value above 1 that means supercritical.
            - value: '[F / sqrt(8), 1]'
              why: That treats the section as a rectangle of the full width and depth.
        verify: E(d) = d + (Q / (T / y * d^2 / 2))^2 / 19.62; answer[2] == 1 and near(answer[1]^2, 1 - slope(E, y), 1e-4)
        steps:
          - title: Find the mean speed
            text: |
              The triangle has an area of @{A} m².
              $$V = \frac{@{Q}}{@{A}} = @{V}\ \text{m/s}$$
          - title: Find the speed of a wave
            text: |
              The mean depth is the area over the surface width, @{y / 2} m.
              $$\sqrt{9.81 \times @{y / 2}} \approx @{sig(V / F, 4)}\ \text{m/s}$$
          - title: Compare the two
            text: |
              The water is @{F > 1 ? "faster than a wave, so the flow is supercritical" : "slower than a wave, so the flow is subcritical"}.
              $$\text{Fr} = \frac{@{V}}{@{sig(V / F, 4)}} \approx @{fix(F, 2)}$$
        takeaway: Outside a rectangle, the Froude number uses the area divided by the surface width.
      - id: two-wave-fronts
        title: Gauging a stream by its waves
        skill: 3
        kind: chain
        variants:
          - {a: 4, b: -1}
          - {a: 5, b: 1}
          - {a: 3, b: -2}
        let:
          V: (a + b) / 2
          c: (a - b) / 2
        prompt: |
          A plank dipped briefly into a shallow channel sends out two long, low waves. Seen from the bank, one travels downstream at @{a} m/s, and the other travels **@{b > 0 ? "downstream" : "upstream"}** at @{abs(b)} m/s. Find the Froude number of the flow.
        number:
          answer: V / c
          decimals: 2
          slips:
            - value: c / V
              why: That divides the speed of the waves by that of the water.
            - value: V / a
              why: That uses a wave's speed over the ground. The Froude number needs its speed through the water.
        verify: near((answer - 1) / (answer + 1), b / a)
        steps:
          - title: Write each wave's velocity over the ground
            text: |
              They move at $\pm c$ through water that moves at $V$. With downstream positive,
              $$V + c = @{a}, \quad V - c = @{b}$$
          - title: Separate the current from the wave speed
            text: |
              Half of the sum gives $V = @{V}$ m/s, and half of the difference gives $c = @{c}$ m/s.
          - title: Take their ratio
            text: |
              @{b > 0 ? "Neither wave makes headway upstream, so the result must exceed 1." : "One wave makes headway upstream, so the result must be below 1."}
              $$\text{Fr} = \frac{@{V}}{@{c}} = @{fix(V / c, 2)}$$
        takeaway: A small disturbance can be felt upstream only in subcritical flow.
      - id: highest-hump
        title: The highest hump that causes no backup
        skill: 4
        kind: chain
        variants:
          - {y: 1.5, V: 1.2}
          - {y: 2, V: 1.5}
          - {y: 1, V: 1.4}
        let:
          E: y + V^2 / 19.62
          c: cbrt((V * y)^2 / 9.81)
        prompt: |
          Water @{y} m deep moves at @{V} m/s in a rectangular channel. A smooth hump spans the bed. What is the greatest height $z$ that it can have without raising the water upstream? Ignore losses, and use $g = 9.81$ m/s².
        figures:
          - alt: Water @{y} m deep approaches a smooth hump of height z. Its surface dips over the hump.
            plot: |
              x -1.6..10 hidden
              y -0.2..3.4 hidden
              axes height=120 nogrid
              shade 3 - 0.6*exp(-(x - 6)^2/2), 1.1*exp(-(x - 6)^2/2) on=0.8..10 blue
              fn 3 - 0.6*exp(-(x - 6)^2/2) on=0.8..10 blue
              fn 1.1*exp(-(x - 6)^2/2) on=0.8..10 white thick
              arrow 1.5,1.5 3.2,1.5 orange
              arrow 6,0 6,1.05 "z" both gray mid right
              dim 0.8,0 0.8,3 "@{y} m" left
        number:
          answer: E - 1.5 * c
          decimals: 2
          unit: m
          slips:
            - value: E - c
              why: That leaves only the critical depth over the hump, with nothing for the velocity head.
            - value: y - 1.5 * c
              why: That leaves out the velocity head of the approaching water.
        verify: f(d) = d + (V * y / d)^2 / 19.62; near(answer + f(argmin(f, 0.1, 3)), f(y), 1e-5)
        steps:
          - title: Find the energy that the water brings
            text: |
              It is the depth plus the velocity head.
              $$E = @{y} + \frac{@{V}^2}{19.62} \approx @{fix(E, 3)}\ \text{m}$$
          - title: Find the least energy that can carry this flow
            text: |
              Each meter of width carries @{V * y} m²/s, so the critical depth is
              $$\left(\frac{@{V * y}^2}{9.81}\right)^{1/3} \approx @{fix(c, 3)}\ \text{m}$$
              The least energy is 1.5 times this, or @{fix(1.5 * c, 3)} m.
          - title: Give the surplus to the hump
            text: |
              At this height, the flow on the crest is just critical.
              $$z = @{fix(E, 3)} - @{fix(1.5 * c, 3)} \approx @{fix(E - 1.5 * c, 2)}\ \text{m}$$
        takeaway: A hump chokes a channel once it takes away more than the energy to spare above the minimum.
      - id: sluice-discharge
        title: Flow under a sluice gate
        skill: 4
        kind: chain
        variants:
          - {a: 2, c: 0.5, b: 3}
          - {a: 1.5, c: 0.6, b: 2}
          - {a: 3, c: 0.9, b: 4}
        let:
          V: sqrt(19.62 * (a - c) / (1 - (c / a)^2))
        prompt: |
          A sluice gate spans a level rectangular channel @{b} m wide. The water is @{a} m deep upstream, and runs freely away at a depth of @{c} m. Find the discharge, ignoring losses. Use $g = 9.81$ m/s².
        figures:
          - alt: Water @{a} m deep passes under a gate and leaves as a stream @{c} m deep.
            diagram: |
              height 130
              polygon 0,0 8,0 8,0.8 4.6,0.8 4.2,0.9 4,1.2 4,3 0,3 blue fill
              ground 0,0 8,0
              beam 4,1.2 4,3.6
              arrow 5.2,0.4 7.2,0.4 orange
              dim 0,0 0,3 "@{a} m" left
              dim 8,0 8,0.8 "@{c} m" right
        number:
          answer: V * c * b
          significant: 3
          unit: m³/s
          slips:
            - value: sqrt(19.62 * (a - c)) * c * b
              why: That treats the water upstream as still.
            - value: sqrt(19.62 * a) * c * b
              why: That turns the whole upstream depth into speed, as if the stream left with no depth of its own.
        verify: E(y) = y + (answer / (b * y))^2 / 19.62; near(E(a), E(c))
        steps:
          - title: Decide what the gate leaves unchanged
            text: |
              It exerts a force but does no work, so both sides have the same specific energy. The fall of @{a - c} m in depth is the gain in velocity head.
          - title: Use continuity to leave one unknown speed
            text: |
              The upstream speed is $@{c}/@{a} = @{c / a}$ of the downstream one, which is therefore
              $$\sqrt{\frac{19.62 \times @{a - c}}{1 - @{c / a}^2}} \approx @{sig(V, 4)}\ \text{m/s}$$
          - title: Multiply by the downstream area
            text: |
              The fast stream has an area of @{b * c} m².
              $$@{sig(V, 4)} \times @{b * c} \approx @{sig(V * b * c, 3)}\ \text{m}^3/\text{s}$$
        takeaway: A sluice gate moves a flow between the two depths that share one specific energy.
  - id: jumps-and-weirs
    title: Jumps and Weirs
    cards:
      - title: The hydraulic jump
        text: |
          Supercritical flow returns to subcritical through a churning **hydraulic jump**. Energy is lost, but the pressure force plus the flow of momentum is not. In a level rectangular channel, $y^2/2 + q^2/(gy)$ is the same on both sides, which gives
          $$\frac{y_2}{y_1} = \frac{\sqrt{1 + 8\,\text{Fr}_1^2} - 1}{2}$$
          The head lost is
          $$h_L = \frac{(y_2 - y_1)^3}{4y_1y_2}$$
          A jump from 1 m to 3 m loses $8/12 \approx 0.67$ m. The power turned into heat is $\gamma Qh_L$.
      - title: A level that measures a flow
        text: |
          The flow over a **weir** depends on the head $H$, the height of the upstream surface above the **crest**. The speed goes as $\sqrt{H}$ and the area as $H$. For a sharp crest of width $b$,
          $$Q = \tfrac23C_d\,b\sqrt{2g}\,H^{3/2}$$
          So four times the head passes eight times the flow. In a V-notch, the width grows with $H$ as well.

          On a **broad** crest, the water passes through critical depth. The energy upstream, measured from the crest, is then $1.5\,y_c$.
    problems:
      - id: sharp-weir
        title: Flow over a sharp crest
        skill: 6
        variants:
          - {P: 1, y: 1.3, b: 2}
          - {P: 0.8, y: 1, b: 1.5}
          - {P: 1.5, y: 1.95, b: 4}
        let:
          H: y - P
          k: 2 / 3 * 0.63 * b * sqrt(19.62)
        prompt: |
          A sharp-crested weir @{P} m high spans a channel @{b} m wide. The water upstream is @{y} m deep. Find the discharge, if it is 0.63 of the ideal flow from a still pool ($C_d = 0.63$). Use $g = 9.81$ m/s².
        figures:
          - alt: Water @{y} m deep spills over a thin plate @{P} m high.
            diagram: |
              height 130
              polygon 0,0 5,0 5,2.2 5.5,2.2 6.1,1.5 6.7,0 7.3,0 6.7,1.7 6,2.6 5,3 3.5,3.2 0,3.2 blue fill
              ground 0,0 8,0
              line 5,0 5,2.2 white thick
              dim 0,0 0,3.2 "@{y} m" left
              dim 5,0 5,2.2 "@{P} m" left
        number:
          answer: k * H^1.5
          significant: 3
          unit: m³/s
          slips:
            - value: k * y^1.5
              why: That measures the head from the bed, not from the crest.
            - value: 1.5 * k * H^1.5
              why: That gives the whole sheet the speed of its lowest layer, leaving out the factor of two thirds.
        verify: near(answer, 0.63 * integrate(f(h) = b * sqrt(19.62 * h), 0, y - P), 1e-4)
        steps:
          - title: Find the head on the weir
            text: |
              Only the water above the crest drives the flow.
              $$H = @{y} - @{P} = @{H}\ \text{m}$$
          - title: Find the ideal mean speed
            text: |
              The speed grows as the root of the depth below the surface, so its mean is two thirds of $\sqrt{2gH}$.
              $$\frac23\sqrt{19.62 \times @{H}} \approx @{sig(2 / 3 * sqrt(19.62 * H), 4)}\ \text{m/s}$$
          - title: Apply the area and the coefficient
            text: |
              The opening $bH$ is @{b * H} m², and the coefficient allows for the sheet's contraction. In m³/s,
              $$0.63 \times @{b * H} \times @{sig(2 / 3 * sqrt(19.62 * H), 4)} \approx @{sig(k * H^1.5, 3)}$$
        takeaway: A weir's head is measured from its crest up to the undisturbed surface.
      - id: depth-after-jump
        title: The depth after a jump
        skill: 5
        variants:
          - {y: 0.4, V: 8}
          - {y: 0.25, V: 5}
          - {y: 0.6, V: 12}
        let:
          F: V^2 / (9.81 * y)
          r: (sqrt(1 + 8 * F) - 1) / 2
        prompt: |
          Water leaves a spillway @{y} m deep at @{V} m/s, and forms a hydraulic jump on a level rectangular apron. Find the depth just after the jump, with $g = 9.81$ m/s².
        figures:
          - alt: A shallow stream, @{y} m deep, rises abruptly through a rough jump to a greater, unknown depth.
            diagram: |
              height 110
              polygon 0,0 9,0 9,2.5 6,2.5 5.5,2.2 5.1,2.3 4.7,1.6 4.3,1.7 3.9,1 3.5,1.1 3.2,0.6 0,0.6 blue fill
              ground 0,0 9,0
              arrow 0.5,1.1 2.6,1.1 "@{V} m/s" orange mid above
              dim 0,0 0,0.6 "@{y} m" left
              dim 9,0 9,2.5 "y_2" right
        number:
          answer: y * r
          significant: 3
          unit: m
          slips:
            - value: y * (F + sqrt(F^2 + 8 * F)) / 4
              why: That conserves specific energy, but a jump destroys much of it.
            - value: y * (sqrt(1 + 8 * sqrt(F)) - 1) / 2
              why: That uses the Froude number without squaring it.
        verify: near(9810 * (answer^2 - y^2) / 2, 1000 * V * y * (V - V * y / answer))
        steps:
          - title: Measure how supercritical the stream is
            text: |
              The jump relation needs the square of the Froude number.
              $$\frac{@{V}^2}{9.81 \times @{y}} \approx @{sig(F, 4)}$$
          - title: Find the ratio of depths that balances momentum
            text: |
              The deeper water's extra pressure force must slow the stream.
              $$\frac{\sqrt{1 + 8 \times @{sig(F, 4)}} - 1}{2} \approx @{sig(r, 4)}$$
          - title: Scale up the incoming depth
            text: |
              The water then leaves at only @{sig(V / r, 2)} m/s.
              $$y_2 = @{sig(r, 4)} \times @{y} \approx @{sig(y * r, 3)}\ \text{m}$$
        takeaway: Use momentum across a jump, since the energy lost is not known in advance.
      - id: v-notch-head
        title: A higher flow through a V-notch
        skill: 6
        kind: chain
        variants:
          - {H: 12, q: 7, Q: 28}
          - {H: 20, q: 25, Q: 75}
          - {H: 15, q: 12, Q: 72}
        let:
          k: Q / q
        prompt: |
          A V-notch weir passes @{q} L/s under a head of @{H} cm. If its discharge coefficient stays the same, what head passes @{Q} L/s?
        choice:
          show: '@{sig(it, 3)} cm'
          right: {value: H * k^0.4}
          wrong:
            - value: H * k^(2 / 3)
              why: That is the rule for a rectangular weir, whose width does not grow with the head.
            - value: H * sqrt(k)
              why: That allows for the larger area, but not for the higher speed.
            - value: H * k
              why: That makes the flow proportional to the head, though depth, width and speed all grow.
        verify: near(integrate(f(z) = (answer - z) * sqrt(z), 0, answer) / integrate(g(z) = (H - z) * sqrt(z), 0, H), Q / q, 1e-4)
        steps:
          - title: Find how the flow depends on the head
            text: |
              The wet triangle's area goes as $H^2$, and the speed as $\sqrt{H}$. So the flow goes as $H^{5/2}$.
          - title: Invert that for the ratio of heads
            text: |
              The flow is @{k} times as large, and the inverse of the power 5/2 is 0.4.
              $$@{k}^{0.4} \approx @{sig(k^0.4, 4)}$$
          - title: Scale the known head
            text: |
              The angle of the notch is never needed.
              $$@{H} \times @{sig(k^0.4, 4)} \approx @{sig(H * k^0.4, 3)}\ \text{cm}$$
        takeaway: A V-notch covers a wide range of flows with a small range of heads.
      - id: broad-weir-height
        title: A weir to hold a canal's level
        skill: 6
        kind: chain
        variants:
          - {Q: 9, b: 4, y: 2}
          - {Q: 4.5, b: 3, y: 1.5}
          - {Q: 20, b: 5, y: 3}
        let:
          q: Q / b
          E: y + (q / y)^2 / 19.62
          c: cbrt(q^2 / 9.81)
        prompt: |
          A rectangular canal @{b} m wide carries @{Q} m³/s. A broad-crested weir across its full width is to hold the upstream depth at @{y} m, and spills freely. How high must its crest be above the bed? Include the speed of approach, ignore losses, and use $g = 9.81$ m/s².
        number:
          answer: E - 1.5 * c
          decimals: 2
          unit: m
          slips:
            - value: y - c
              why: That keeps the surface level over the crest, but it drops as the water speeds up.
            - value: y - 1.5 * c
              why: That treats the canal upstream as a still pool.
        verify: H = y + (Q / (b * y))^2 / 19.62 - answer; f(d) = b * d * sqrt(19.62 * abs(H - d)); near(f(argmax(f, 0, H)), Q, 1e-5)
        steps:
          - title: Find the depth on the crest
            text: |
              A free spill makes the flow critical there. Each meter of width carries @{q} m²/s.
              $$y_c = \left(\frac{@{q}^2}{9.81}\right)^{1/3} \approx @{fix(c, 3)}\ \text{m}$$
          - title: Find the total head in the canal
            text: |
              The water approaches at $@{q}/@{y} \approx @{sig(q / y, 4)}$ m/s.
              $$@{y} + \frac{@{sig(q / y, 4)}^2}{19.62} \approx @{fix(E, 3)}\ \text{m}$$
          - title: Place the crest below the energy line
            text: |
              Critical flow needs its depth plus half as much again in velocity head.
              $$@{fix(E, 3)} - 1.5 \times @{fix(c, 3)} \approx @{fix(E - 1.5 * c, 2)}\ \text{m}$$
        takeaway: A broad crest sits one and a half critical depths below the upstream energy line.
      - id: power-of-jump
        title: The power that a jump absorbs
        skill: 5
        kind: chain
        variants:
          - {a: 0.5, c: 2.5, b: 6}
          - {a: 0.3, c: 1.8, b: 4}
          - {a: 0.4, c: 1.6, b: 5}
        let:
          q: sqrt(9.81 * a * c * (a + c) / 2)
          h: (c - a)^3 / (4 * a * c)
        prompt: |
          In a level rectangular basin @{b} m wide, a hydraulic jump raises the depth from @{a} m to @{c} m. At what rate does it dissipate energy? Use $\rho = 1000$ kg/m³ and $g = 9.81$ m/s².
        number:
          answer: 9.81 * q * b * h
          significant: 3
          unit: kW
          slips:
            - value: 9.81 * q * b * (c - a)
              why: That takes the rise of the surface as the head lost.
            - value: 9.81 * q * h
              why: That is the power for just one meter of the basin's width.
        verify: u = root(f(w) = (a^2 - c^2) / 2 + w^2 / 9.81 * (1 / a - 1 / c), 0, 20); near(answer, u * b * (9.81 * (a - c) + ((u / a)^2 - (u / c)^2) / 2), 1e-5)
        steps:
          - title: Recover the flow from the two depths
            text: |
              Equating $y^2/2 + q^2/(gy)$ on both sides, and canceling $y_2 - y_1$, leaves $q^2 = gy_1y_2(y_1 + y_2)/2$. In m²/s,
              $$\sqrt{9.81 \times @{a * c} \times @{(a + c) / 2}} \approx @{sig(q, 4)}$$
              The full width carries @{sig(q * b, 4)} m³/s.
          - title: Find the head lost
            text: |
              It is the fall in specific energy, which depends only on the depths.
              $$\frac{@{c - a}^3}{4 \times @{a} \times @{c}} \approx @{sig(h, 4)}\ \text{m}$$
          - title: Multiply by the weight passing each second
            text: |
              Water weighs 9.81 kN/m³, so this gives kilowatts.
              $$9.81 \times @{sig(q * b, 4)} \times @{sig(h, 4)} \approx @{sig(9.81 * q * b * h, 3)}$$
        takeaway: The two depths of a jump fix both its flow and its loss.
