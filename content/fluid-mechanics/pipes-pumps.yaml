skills:
  - Use the Reynolds number to tell laminar from turbulent flow
  - Find the friction factor of a pipe
  - Add up the head lost in pipes and fittings
  - Share a flow between parallel pipes
  - Find where a pump and its system operate
  - Guard against cavitation with net positive suction head
lessons:
  - id: regimes-and-friction
    title: Flow Regimes and Friction
    cards:
      - title: Smooth layers or eddies
        text: |
          The **Reynolds number** of a round pipe uses the mean speed and the bore.
          $$\text{Re} = \frac{\rho VD}{\mu} = \frac{VD}{\nu}$$
          Below about 2300, the flow is **laminar**, with a parabolic profile. Above about 4000, it is normally **turbulent**, and eddies flatten the profile.

          Water, with $\nu = 10^{-6}$ m²/s, moving at 1 m/s in a 20 mm pipe has a Reynolds number of 20,000. Most water pipes are turbulent.
        figures:
          - alt: Across a pipe, the laminar profile is a pointed parabola. The turbulent profile for the same flow rate is blunt, and steep at the walls.
            plot: |
              x -1..1 "r/R" step=1
              y 0..2.4 "u/V" bare
              axes height=120 nogrid legend
              fn 2*(1 - x^2) "laminar"
              fn 1.2*(1 - x^10) "turbulent" dashed
      - title: The friction factor
        text: |
          The **Darcy friction factor** $f$ gives the head lost along a pipe. In a level pipe, the pressure falls by $\rho g$ times this.
          $$h_f = f\,\frac{L}{D}\,\frac{V^2}{2g}$$
          Laminar flow has $f = 64/\text{Re}$, whatever the wall is like. In turbulent flow the roughness height $\varepsilon$ matters, and **Haaland's formula** gives
          $$\frac{1}{\sqrt{f}} = -1.8\log_{10}(X)$$
          $$X = \left(\frac{\varepsilon}{3.7D}\right)^{1.11} + \frac{6.9}{\text{Re}}$$
          A smooth pipe at a Reynolds number of 69,000 has $X = 10^{-4}$, so $f \approx 0.019$. At high enough speeds, only the roughness counts, and the flow is **fully rough**.
    problems:
      - id: reynolds-changes
        title: Four changes to a pipe flow
        skill: 1
        prompt: |
          Match each change to its effect on the Reynolds number of a full, round pipe.
        match:
          - left: Twice the bore, same mean speed
            right: It doubles
            why: At a fixed speed, it is proportional to the bore.
          - left: Twice the bore, same flow rate
            right: It halves
            why: The speed falls to a quarter, which outweighs the doubled bore.
          - left: Twice the length, same flow rate
            right: It is unchanged
            why: The length that counts is the one across the flow.
          - left: Half the bore, twice the flow rate
            right: It quadruples
            why: The speed is eight times as great, in half the bore.
        steps:
          - title: Write the number in terms of the speed
            text: |
              In $VD/\nu$, doubling the bore at a fixed speed doubles the result. The pipe's length does not appear.
          - title: Rewrite it in terms of the flow rate
            text: |
              The mean speed is $4Q/(\pi D^2)$, which moves the bore underneath.
              $$\text{Re} = \frac{4Q}{\pi\nu D}$$
          - title: Apply the changes that name a flow rate
            text: |
              Doubling $D$ alone halves $Q/D$. Doubling $Q$ while halving $D$ multiplies it by 4.
        takeaway: For a given flow rate, a wider pipe has a lower Reynolds number.
      - id: largest-laminar-flow
        title: The most oil that stays laminar
        skill: 1
        variants:
          - {D: 50, mu: 0.036, r: 900}
          - {D: 80, mu: 0.044, r: 880}
          - {D: 25, mu: 0.017, r: 850}
        let:
          V: 2300000 * mu / (r * D)
          A: pi * (D / 2000)^2
        prompt: |
          Oil with $\rho = @{r}$ kg/m³ and $\mu = @{mu}$ Pa·s flows in a pipe of bore @{D} mm. What is the largest laminar flow rate, if laminar flow ends at a Reynolds number of 2300?
        number:
          answer: 1000 * V * A
          significant: 3
          unit: L/s
          slips:
            - value: 2000 * V * A
              why: That bases the Reynolds number on the radius, not the bore.
            - value: 500 * V * A
              why: That applies the limit to the speed on the axis, but it is defined with the mean speed.
        verify: near(4 * r * answer / (pi * mu * D), 2300)
        steps:
          - title: Find the mean speed at the limit
            text: |
              Set $\rho VD/\mu$ equal to 2300, with the bore in meters.
              $$V = \frac{2300 \times @{mu}}{@{r} \times @{D / 1000}} = @{V}\ \text{m/s}$$
          - title: Find the area of the pipe
            text: |
              Its radius is half of the bore.
              $$\pi \times @{D / 2000}^2 \approx @{sig(A, 4)}\ \text{m}^2$$
          - title: Combine them into a flow rate
            text: |
              In cubic meters per second,
              $$@{V} \times @{sig(A, 4)} \approx @{sig(V * A, 3)}$$
              That is @{sig(1000 * V * A, 3)} L/s.
        takeaway: The limit of 2300 goes with the mean speed and the full bore.
      - id: turbulent-factor
        title: The friction factor of a water main
        skill: 2
        variants:
          - {D: 100, V: 1, k: 0.15}
          - {D: 200, V: 0.6, k: 0.12}
          - {D: 50, V: 0.8, k: 0.15}
        let:
          N: 1000 * V * D
          a: (k / (3.7 * D))^1.11
          b: 6.9 / N
          s: -1.8 * log10(a + b)
        prompt: |
          Water ($\nu = 10^{-6}$ m²/s) moves at @{V} m/s in a pipe of bore @{D} mm and roughness @{k} mm. Find the Darcy friction factor. For turbulent flow, use $1/\sqrt{f} = -1.8\log_{10}(X)$, where
          $$X = \left(\frac{\varepsilon}{3.7D}\right)^{1.11} + \frac{6.9}{\text{Re}}$$
        choice:
          show: '@{sig(it, 3)}'
          right: {value: 1 / s^2}
          wrong:
            - value: 64 / N
              why: That is the laminar law, far beyond its range.
            - value: 1 / (1.8 * log10(b))^2
              why: That treats the wall as smooth.
            - value: 1 / (1.8 * log(a + b))^2
              why: That uses the natural logarithm in place of base 10.
        verify: near(1 / sqrt(answer), -2 * log10(k / (3.7 * D) + 2.51 / (1000 * V * D * sqrt(answer))), 0.015)
        steps:
          - title: Find which regime the flow is in
            text: |
              The Reynolds number is well above 4000, so it is turbulent.
              $$\frac{@{V} \times @{D / 1000}}{10^{-6}} = @{commas(N)}$$
          - title: Add the effects of roughness and viscosity
            text: |
              With $\varepsilon/D = @{k / D}$, the roughness term is @{sci(a, 3)}. The viscous term is @{sci(b, 3)}, so both matter.
              $$X \approx @{sci(a + b, 4)}$$
          - title: Undo the inverse square root
            text: |
              The logarithm gives $1/\sqrt{f} \approx @{sig(s, 4)}$.
              $$f = \frac{1}{@{sig(s, 4)}^2} \approx @{sig(1 / s^2, 3)}$$
        takeaway: A turbulent friction factor depends on both the Reynolds number and the relative roughness.
      - id: oil-line-drop
        title: The pressure drop in an oil line
        skill: 2
        kind: chain
        variants:
          - {D: 40, V: 2, L: 30, r: 900, mu: 0.09}
          - {D: 20, V: 1.25, L: 12, r: 880, mu: 0.044}
          - {D: 50, V: 1.6, L: 80, r: 920, mu: 0.046}
        let:
          N: r * V * D / (1000 * mu)
          f: 64 / N
          q: r * V^2 / 2
          P: f * L / D * q
        prompt: |
          Oil with $\rho = @{r}$ kg/m³ and $\mu = @{mu}$ Pa·s moves at a mean speed of @{V} m/s along a level pipe of bore @{D} mm and roughness 0.05 mm. Find the pressure drop over @{L} m of fully developed flow.
        number:
          answer: P
          significant: 3
          unit: kPa
          slips:
            - value: P / 4
              why: That puts $16/\text{Re}$, the Fanning factor, into Darcy's formula.
            - value: 2 * P
              why: That leaves the half out of $\tfrac12\rho V^2$.
        verify: R = D / 2000; near(V * pi * R^2, integrate(u(s) = 1000 * answer / (4 * mu * L) * (R^2 - s^2) * 2 * pi * s, 0, R))
        steps:
          - title: Check the regime before choosing a friction law
            text: |
              The Reynolds number is below 2300, so the flow is laminar.
              $$\frac{@{r} \times @{V} \times @{D / 1000}}{@{mu}} = @{N}$$
          - title: Find the friction factor
            text: |
              Viscosity damps any disturbance from the wall, so the roughness plays no part.
              $$f = \frac{64}{@{N}} = @{f}$$
          - title: Apply it along the pipe
            text: |
              The length is @{1000 * L / D} bores, and $\tfrac12\rho V^2$ is @{q / 1000} kPa.
              $$@{f} \times @{1000 * L / D} \times @{q / 1000} \approx @{sig(P, 3)}\ \text{kPa}$$
        takeaway: In laminar flow, ordinary wall roughness has no effect on the pressure drop.
      - id: roughness-from-test
        title: How rough an old main has become
        skill: 2
        kind: chain
        variants:
          - {D: 0.3, L: 200, V: 2.5, h: 7.2}
          - {D: 0.2, L: 100, V: 3, h: 9.4}
          - {D: 0.4, L: 500, V: 2, h: 7}
        let:
          K: V^2 / 19.62
          f: h * D / (L * K)
          s: 1 / (2 * sqrt(f))
        prompt: |
          Water moves at @{V} m/s in an old main of bore @{D} m. The levels in two open tubes, @{L} m apart, differ by @{h} m. Estimate the roughness height $\varepsilon$, using $g = 9.81$ m/s² and the law for fully rough flow.
          $$\frac{1}{\sqrt{f}} = 2\log_{10}\left(\frac{3.7D}{\varepsilon}\right)$$
        figures:
          - alt: Two open tubes stand @{L} m apart on a pipe. The level in the downstream tube is @{h} m lower.
            diagram: |
              height 150
              rect 0,0 9,0.8 blue fill
              arrow 3.5,0.4 5.2,0.4 orange
              line 1.5,0.8 1.5,4 blue thick
              line 7,0.8 7,2.4 blue thick
              line 1.5,4 7.4,4 gray dashed thin
              dim 7.2,2.4 7.2,4 "@{h} m" right
              dim 1.5,0 7,0 "@{L} m" below
        number:
          answer: 3700 * D / 10^s
          significant: 2
          unit: mm
          slips:
            - value: 3700 * D / exp(s)
              why: That undoes the logarithm with $e$, but its base is 10.
            - value: 3700 * D / 10^(s * sqrt(2))
              why: That takes the velocity head as $V^2/g$, which halves the friction factor.
        verify: near(h, L / D * V^2 / 19.62 / (2 * log10(3700 * D / answer))^2)
        steps:
          - title: Compare the loss with the velocity head
            text: |
              The bore is constant, so the whole fall in level is friction. The velocity head is
              $$\frac{@{V}^2}{2 \times 9.81} \approx @{sig(K, 4)}\ \text{m}$$
          - title: Extract the friction factor
            text: |
              Rearranging Darcy's formula,
              $$f = \frac{@{h} \times @{D}}{@{L} \times @{sig(K, 4)}} \approx @{sig(f, 4)}$$
          - title: Invert the roughness law
            text: |
              The logarithm equals $1/(2\sqrt{f})$, which is @{sig(s, 4)}. With the bore in millimeters,
              $$\varepsilon = \frac{3.7 \times @{1000 * D}}{10^{@{sig(s, 4)}}} \approx @{sig(3700 * D / 10^s, 2)}\ \text{mm}$$
        takeaway: In fully rough flow, one measurement of head loss reveals the roughness of the wall.
  - id: pipe-systems
    title: Pipe Systems
    cards:
      - title: Count the velocity heads
        text: |
          Each fitting wastes $K$ velocity heads, where $K$ is its **loss coefficient**. A straight pipe wastes $fL/D$ of them, with the Darcy factor $f$. In a line of one bore, they simply add.
          $$h_L = \left(\frac{fL}{D} + \sum K\right)\frac{V^2}{2g}$$
          An exit into a reservoir has $K = 1$, since all of the speed is lost. Between two reservoirs, the total loss equals the difference in level.

          With $fL/D = 8$, fittings that total 2, and a velocity head of 0.3 m, the loss is 3 m.
      - title: Parallel pipes lose the same head
        text: |
          If the friction factor is constant, a pipe's loss can be written as $h = rQ^2$. Since $V = Q/A$, its **resistance** $r$ goes as $fL/D^5$.

          Pipes in **series** carry the same flow, and their losses add. Pipes in **parallel** join the same two points, so their losses are equal and their flows add.

          If one of two branches has 9 times the resistance, it carries a third as much as the other. So 20 L/s divides into 5 and 15.
        figures:
          - alt: A flow of 20 L/s divides into 15 L/s through resistance r and 5 L/s through resistance 9r, and then rejoins.
            diagram: |
              height 110
              line 0,0 2.5,0 "20 L/s" blue midarrow above
              line 2.5,0 3.3,1 7.2,1 8,0 blue midarrow
              line 2.5,0 3.3,-1 7.2,-1 8,0 blue midarrow
              line 8,0 10,0 blue midarrow
              text 5.25,1.6 "r, 15 L/s"
              text 5.25,-1.6 "9r, 5 L/s"
    problems:
      - id: line-with-fittings
        title: A line with elbows and a valve
        skill: 3
        variants:
          - {L: 20, D: 50, f: 0.025, V: 2, n: 4, K: 10}
          - {L: 60, D: 100, f: 0.02, V: 3, n: 6, K: 5}
          - {L: 12, D: 40, f: 0.03, V: 1.5, n: 3, K: 8}
        let:
          a: 1000 * f * L / D
          b: 0.9 * n + K
          H: V^2 / 19.62
        prompt: |
          Water moves at @{V} m/s through @{L} m of pipe with a bore of @{D} mm and a Darcy friction factor of @{f}. The line has @{n} elbows ($K = 0.9$ each) and one valve ($K = @{K}$). Find the head that it loses, with $g = 9.81$ m/s².
        number:
          answer: (a + b) * H
          significant: 3
          unit: m
          slips:
            - value: a * H
              why: That neglects the fittings, which matter a great deal in a line this short.
            - value: (a + 0.9 + K) * H
              why: That counts only one of the @{n} elbows.
        verify: near(answer, f * (L + (0.9 * n + K) * D / (1000 * f)) / (D / 1000) * V^2 / (2 * 9.81))
        steps:
          - title: Express the straight pipe in velocity heads
            text: |
              The length and the bore must share a unit.
              $$\frac{fL}{D} = \frac{@{f} \times @{L}}{@{D / 1000}} = @{a}$$
          - title: Total the fittings
            text: |
              All of them see the same speed, so their coefficients add.
              $$@{n} \times 0.9 + @{K} = @{b}$$
          - title: Multiply the sum by one velocity head
            text: |
              The line wastes @{a + b} velocity heads in all.
              $$@{a + b} \times \frac{@{V}^2}{19.62} \approx @{sig((a + b) * H, 3)}\ \text{m}$$
        takeaway: In a short line, the so-called minor losses can rival those of the pipe itself.
      - id: relined-main
        title: A liner that narrows a main
        skill: 3
        variants:
          - {D: 300, d: 260, f: 0.032, F: 0.014, h: 12}
          - {D: 200, d: 160, f: 0.036, F: 0.016, h: 8}
          - {D: 400, d: 360, f: 0.03, F: 0.012, h: 15}
        let:
          k: D / d
        prompt: |
          A corroded main of bore @{D} mm has a friction factor of @{f}, and loses @{h} m of head. A plastic liner cuts the bore to @{d} mm and the friction factor to @{F}. What is the new loss at the same **flow rate**?
        choice:
          show: '@{sig(it, 3)} m'
          right: {value: h * F / f * k^5}
          wrong:
            - value: h * F / f * k
              why: That keeps the same speed, but the same flow moves faster in a smaller bore.
            - value: h * F / f * k^4
              why: That allows for the higher speed, but not for the bore in $L/D$.
            - value: h * F / f * k^3
              why: That makes the loss proportional to the speed, not to its square.
        verify: loss(c, b) = c * 1000 / b * (0.1 / (pi * b^2 / 4))^2 / 19.62; near(answer / h, loss(F, d / 1000) / loss(f, D / 1000))
        steps:
          - title: Find how the loss depends on the bore
            text: |
              At a fixed flow rate, $V^2$ goes as $1/D^4$. The ratio $L/D$ adds one more power, so the loss goes as $f/D^5$.
          - title: Work out the penalty for the smaller bore
            text: |
              A modest narrowing has a large effect.
              $$\left(\frac{@{D}}{@{d}}\right)^5 \approx @{sig(k^5, 4)}$$
          - title: Set it against the smoother wall
            text: |
              On balance, the liner makes the loss @{F / f * k^5 > 1 ? "larger" : "smaller"}.
              $$@{h} \times \frac{@{F}}{@{f}} \times @{sig(k^5, 4)} \approx @{sig(h * F / f * k^5, 3)}\ \text{m}$$
        takeaway: At a given flow rate and friction factor, head loss goes as the inverse fifth power of the bore.
      - id: gravity-line
        title: Flow between two reservoirs
        skill: 3
        kind: chain
        variants:
          - {z: 8, L: 60, D: 0.15, f: 0.02, K: 2.5}
          - {z: 15, L: 100, D: 0.2, f: 0.018, K: 4}
          - {z: 5, L: 30, D: 0.1, f: 0.024, K: 2}
        let:
          S: f * L / D + K + 1.5
          V: sqrt(19.62 * z / S)
          A: pi * D^2 / 4
        prompt: |
          Two open reservoirs differ in level by @{z} m. They are joined by @{L} m of pipe with a bore of @{D} m and a Darcy friction factor of @{f}. The loss coefficients are 0.5 for the entrance, @{K} for a valve and 1 for the exit. Find the flow rate, with $g = 9.81$ m/s².
        figures:
          - alt: A pipe with a valve joins two reservoirs below their surfaces, which differ by @{z} m.
            diagram: |
              height 130
              rect 0,0 2.2,3.8 blue fill
              rect 7.5,0 9.7,1.8 blue fill
              line 2.2,0.6 7.5,0.6 white thick
              polygon 4.5,0.2 5.3,1 5.3,0.2 4.5,1 orange fill
              line 2.2,3.8 8.4,3.8 gray dashed thin
              dim 7.7,1.8 7.7,3.8 "@{z} m" right
        number:
          answer: 1000 * V * A
          significant: 3
          unit: L/s
          slips:
            - value: 1000 * A * sqrt(19.62 * z / (S + 1))
              why: That counts the velocity head twice, as the exit loss and again as leftover speed.
            - value: 1000 * A * sqrt(19.62 * z * D / (f * L))
              why: That gives the whole drop to the straight pipe.
        verify: near(answer / (250 * pi * D^2), ode(a(t, v) = (9.81 * z - (0.5 + K + 1) * v^2 / 2) / L - f * v^2 / (2 * D), 0, 0, 60), 1e-4)
        steps:
          - title: Balance the energy between the two surfaces
            text: |
              Both are still and at atmospheric pressure, so the flow settles where the losses use up all @{z} m.
          - title: Count the velocity heads that are lost
            text: |
              The pipe takes $fL/D = @{f * L / D}$ of them.
              $$@{f * L / D} + 0.5 + @{K} + 1 = @{S}$$
          - title: Solve for the speed
            text: |
              One velocity head is the drop divided by that count.
              $$V = \sqrt{\frac{19.62 \times @{z}}{@{S}}} \approx @{sig(V, 4)}\ \text{m/s}$$
          - title: Multiply by the pipe's area
            text: |
              The area is @{sig(A, 4)} m², so the flow is @{sig(V * A, 3)} m³/s, or @{sig(1000 * V * A, 3)} L/s.
        takeaway: A gravity line speeds up until its losses equal the difference in level.
      - id: parallel-split
        title: Sharing a flow between two branches
        skill: 4
        kind: chain
        variants:
          - {Q: 100, D: 200, d: 150, L: 400, l: 360}
          - {Q: 60, D: 150, d: 100, L: 500, l: 200}
          - {Q: 250, D: 300, d: 200, L: 900, l: 300}
        let:
          k: sqrt(l / L * (D / d)^5)
        prompt: |
          A flow of @{Q} L/s divides between two pipes that rejoin. Pipe A is @{L} m long with a bore of @{D} mm, and pipe B is @{l} m long with a bore of @{d} mm. Their friction factors are equal, and the fittings are negligible. Find the flow in A.
        figures:
          - alt: A line divides into a wide branch A and a narrower, shorter branch B, which rejoin.
            diagram: |
              height 120
              line 0,0 2,0 blue thick midarrow
              line 2,0 2.6,1.4 7.4,1.4 8,0 blue thick
              line 2,0 2.8,-0.6 7.2,-0.6 8,0 blue
              line 8,0 10,0 blue thick midarrow
              text 5,2 "A, @{L} m, @{D} mm"
              text 5,-1.2 "B, @{l} m, @{d} mm"
        number:
          answer: Q * k / (1 + k)
          significant: 3
          unit: L/s
          slips:
            - value: Q * D^2 / (D^2 + d^2)
              why: That gives both pipes the same speed. It is their head losses that are equal.
            - value: Q * k^2 / (1 + k^2)
              why: That shares the flow like an electric current, but these losses go as the square of the flow.
        verify: near(L / D * (answer / D^2)^2 * 1e9, l / d * ((Q - answer) / d^2)^2 * 1e9)
        steps:
          - title: Write what the two branches have in common
            text: |
              They lose the same head, and each loss goes as $LQ^2/D^5$.
              $$\frac{L_AQ_A^2}{D_A^5} = \frac{L_BQ_B^2}{D_B^5}$$
          - title: Find the ratio of the flows
            text: |
              The larger bore of A outweighs its extra length. So $Q_A/Q_B$ is
              $$\sqrt{\frac{@{l}}{@{L}} \times \left(\frac{@{D}}{@{d}}\right)^5} \approx @{sig(k, 4)}$$
          - title: Divide the total in that ratio
            text: |
              A takes @{sig(k, 4)} parts for every one that B takes.
              $$@{Q} \times \frac{@{sig(k, 4)}}{@{sig(k + 1, 4)}} \approx @{sig(Q * k / (1 + k), 3)}\ \text{L/s}$$
        takeaway: Turbulent flow divides in inverse proportion to the square roots of the resistances.
      - id: doubled-stretch
        title: Doubling part of a pipeline
        skill: 4
        kind: chain
        variants:
          - {Q: 80, p: 50}
          - {Q: 120, p: 40}
          - {Q: 50, p: 80}
        let:
          s: p / 100
          k: 1 - 0.75 * s
        prompt: |
          A long pipe carries @{Q} L/s between two reservoirs at fixed levels. A second pipe of the same bore is connected in parallel along @{p}% of its length. The friction factor is the same throughout and does not change, and the fittings are negligible. Find the new total flow.
        number:
          answer: Q / sqrt(k)
          significant: 3
          unit: L/s
          slips:
            - value: Q / sqrt(1 - s / 2)
              why: That halves the loss in the doubled stretch. Half the flow gives a quarter of the loss.
            - value: Q / k
              why: That makes the flow inversely proportional to the resistance, without the square root.
        verify: 'near(sumOf(f(j) = (j <= p ? answer / 2 : answer)^2, 1, 100), 100 * Q^2)'
        steps:
          - title: Find what doubling does to one stretch
            text: |
              Each of the twin pipes carries half of the flow, so that stretch loses a quarter of what a single pipe would.
          - title: Add the stretches in series
            text: |
              As a fraction of the original resistance, the line now has
              $$@{1 - s} + \frac{@{s}}{4} = @{k}$$
          - title: Spend the same head
            text: |
              The reservoirs fix $rQ^2$, so the flow rises as the resistance falls.
              $$Q = \frac{@{Q}}{\sqrt{@{k}}} \approx @{sig(Q / sqrt(k), 3)}\ \text{L/s}$$
        takeaway: Two equal pipes in parallel have a quarter of the resistance of one.
  - id: pumps-in-systems
    title: Pumps in Systems
    cards:
      - title: Where supply meets demand
        text: |
          A centrifugal pump gives less head as its flow grows. The **system** needs more: its static lift, plus losses that go as $Q^2$. The **operating point** is where the two curves cross.

          With a pump giving $30 - 2Q^2$ and a system needing $10 + 3Q^2$, it is at $Q = 2$ and a head of 22.

          Pumps in **series** carry the same flow and add their heads. Pumps in **parallel** give the same head and add their flows.
        figures:
          - alt: A falling pump curve crosses a rising system curve at a flow of 2 and a head of 22.
            plot: |
              x 0..3 "Flow" step=1
              y 0..40 "Head" step=10
              axes height=130 legend
              fn 30 - 2*x^2 "pump"
              fn 10 + 3*x^2 "system" dashed
              point 2,22
      - title: A margin against boiling
        text: |
          The **net positive suction head** (NPSH) available is the total head at a pump's inlet, above the vapor pressure $p_v$. For a pump at a height $z$ above a surface at the absolute pressure $p_s$, it is
          $$\frac{p_s - p_v}{\gamma} - z - h_L$$
          Only the loss $h_L$ on the **suction** side counts. To avoid cavitation, this must be at least the NPSH that the pump requires, which rises with the flow.

          With 10 m of pressure head, a 4 m lift and 1 m of loss, 5 m is available.
    problems:
      - id: cure-for-cavitation
        title: Quieting a cavitating pump
        skill: 6
        prompt: |
          A centrifugal pump lifts warm water from an open sump. It is running above its design flow, and cavitating. Which change would help?
        choice:
          right: Partly closing a valve on its outlet
          wrong:
            - text: Adding a fine strainer to its inlet
              why: That adds a loss on the suction side, which lowers the pressure at the impeller.
            - text: Fitting a wider pipe to its outlet
              why: Less resistance raises the flow, so the suction loss and the required head both grow.
            - text: Heating the water to make it thinner
              why: Hotter water has a higher vapor pressure, and so boils more readily.
        steps:
          - title: List what sets the available suction head
            text: |
              It is reduced by lift, by vapor pressure and by losses ahead of the pump. Heating and a strainer both make one of these worse.
          - title: See how the outlet can matter
            text: |
              Nothing downstream enters that sum directly, but the outlet's resistance decides the flow.
          - title: Choose the direction that widens the margin
            text: |
              Throttling the outlet lowers the flow. The suction pipe then loses less, and the pump requires less.
        takeaway: Throttle a centrifugal pump on its outlet, and keep its inlet as free as possible.
      - id: operating-point
        title: Where a pump settles
        skill: 5
        variants:
          - {A: 50, b: 0.01, z: 18, h: 4, q: 20}
          - {A: 40, b: 0.02, z: 15, h: 3, q: 10}
          - {A: 60, b: 0.005, z: 24, h: 9, q: 30}
        let:
          r: h / q^2
          Q: sqrt((A - z) / (b + r))
        prompt: |
          A pump gives a head of $@{A} - @{b}Q^2$ meters, with $Q$ in L/s. It lifts water @{z} m between two open tanks. The piping loses @{h} m at @{q} L/s, and its loss goes as the square of the flow. Find the flow that the pump delivers.
        number:
          answer: Q
          significant: 3
          unit: L/s
          slips:
            - value: sqrt((A - z - h) / b)
              why: That holds the loss at @{h} m, although it grows with the flow.
            - value: sqrt(A / (b + r))
              why: That leaves out the static lift.
        verify: near(A - b * answer^2 - z, h * (answer / q)^2)
        steps:
          - title: Build the system curve
            text: |
              The known loss fixes the resistance, $@{h}/@{q}^2 = @{r}$. The lift is needed at any flow.
              $$H = @{z} + @{r}Q^2$$
          - title: Equate it with the pump's head
            text: |
              Collect the constants on one side and the squares on the other.
              $$@{A - z} = @{b + r}Q^2$$
          - title: Solve for the flow
            text: |
              Both curves then give a head of @{sig(z + r * Q^2, 3)} m.
              $$Q = \sqrt{\frac{@{A - z}}{@{b + r}}} \approx @{sig(Q, 3)}\ \text{L/s}$$
        takeaway: A pump has no flow rate of its own until it is connected to a system.
      - id: throttle-from-curves
        title: Throttling to a smaller flow
        skill: 5
        kind: chain
        variants:
          - {A: 50, P: 40, z: 10, S: 20, Q: 20}
          - {A: 60, P: 50, z: 10, S: 20, Q: 30}
          - {A: 55, P: 50, z: 20, S: 30, Q: 30}
        prompt: |
          The graph shows a water pump and its system, with a control valve fully open. The valve is then partly closed to hold the flow at @{Q} L/s. How much hydraulic power does this added throttling waste? Water weighs 9.81 kN/m³.
        figures:
          - alt: The pump curve falls from @{A} m and the system curve rises from @{z} m. At @{Q} L/s, they are at @{P} m and @{S} m.
            plot: |
              x 0..60 "Q (L/s)" step=10
              y 0..60 "Head (m)" step=10
              axes legend
              fn @{A} - @{A - P}*(x/@{Q})^2 "pump"
              fn @{z} + @{S - z}*(x/@{Q})^2 "system" dashed
        choice:
          show: '@{sig(it, 2)} kW'
          right: {value: 0.00981 * Q * (P - S)}
          wrong:
            - value: 0.00981 * Q * P
              why: That is all the power that the pump gives the water.
            - value: 0.00981 * Q * (P - z)
              why: That includes the friction that the open system has anyway.
            - value: 0.00981 * Q * (S - z)
              why: That is the friction of the open system, not the loss added by the valve.
        verify: near(Q, root(f(x) = A - (A - P) * (x / Q)^2 - z - (S - z + answer / (0.00981 * Q)) * (x / Q)^2, 0, 100), 1e-5)
        steps:
          - title: Read both curves at the new flow
            text: |
              The pump stays on its own curve, and gives @{P} m. The lift and the open piping need only @{S} m.
          - title: Find what the valve must absorb
            text: |
              The flow is steady only if the surplus is lost in the valve.
              $$@{P} - @{S} = @{P - S}\ \text{m}$$
          - title: Convert that head to power
            text: |
              Multiply by the weight of water that passes each second.
              $$9.81 \times @{Q / 1000} \times @{P - S} \approx @{sig(0.00981 * Q * (P - S), 2)}\ \text{kW}$$
        takeaway: A throttle wastes the vertical gap between the pump curve and the open system curve.
      - id: two-pumps-in-parallel
        title: Starting a second pump
        skill: 5
        kind: chain
        variants:
          - {A: 45, b: 0.02, z: 15, r: 0.01}
          - {A: 60, b: 0.04, z: 20, r: 0.03}
          - {A: 36, b: 0.008, z: 12, r: 0.006}
        let:
          Q: sqrt((A - z) / (b / 4 + r))
          q: sqrt((A - z) / (b + r))
        prompt: |
          Two identical pumps run in parallel. Each gives a head of $@{A} - @{b}q^2$ at its own flow $q$. The system needs $@{z} + @{r}Q^2$ at the total flow $Q$. Heads are in meters and flows in L/s. Find $Q$.
        number:
          answer: Q
          significant: 3
          unit: L/s
          slips:
            - value: 2 * q
              why: That doubles the flow of a lone pump, but the system pushes back harder at the higher flow.
            - value: sqrt((A - z) / (b / 2 + r))
              why: That halves the pump's coefficient. Squaring $Q/2$ divides it by 4.
        verify: H = root(f(h) = 2 * sqrt(abs(A - h) / b) - sqrt(abs(h - z) / r), z, A); near(z + r * answer^2, H, 1e-5)
        steps:
          - title: Write one curve for the pair
            text: |
              Each pump carries $Q/2$, at the full head.
              $$H = @{A} - @{b / 4}Q^2$$
          - title: Intersect it with the system curve
            text: |
              Equating the heads gives $@{A - z} = @{b / 4 + r}Q^2$.
              $$Q = \sqrt{\frac{@{A - z}}{@{b / 4 + r}}} \approx @{sig(Q, 3)}\ \text{L/s}$$
          - title: Compare with one pump alone
            text: |
              That would deliver @{sig(q, 3)} L/s. The second pump adds only @{pct(Q / q - 1, 0)}, because the extra friction moves both pumps up their curves.
        takeaway: A second pump in parallel falls short of doubling the flow whenever the system has friction.
      - id: highest-pump-setting
        title: How high a pump may sit
        skill: 6
        kind: chain
        variants:
          - {pa: 101, pv: 12.3, G: 9.69, V: 2.5, S: 5, N: 3.5}
          - {pa: 84, pv: 7.4, G: 9.73, V: 2, S: 6, N: 4}
          - {pa: 95, pv: 19.9, G: 9.64, V: 3, S: 4, N: 2.5}
        let:
          A: (pa - pv) / G
          h: S * V^2 / 19.62
        prompt: |
          A pump that requires an NPSH of @{N} m draws warm water from a tank open to air at @{pa} kPa. The water weighs @{G} kN/m³, and its vapor pressure is @{pv} kPa. It moves at @{V} m/s in the suction pipe, whose losses total @{S} velocity heads. How far above the surface may the pump's inlet be? Use $g = 9.81$ m/s².
        figures:
          - alt: A suction pipe rises from an open tank to a pump at a height z above the surface.
            diagram: |
              height 150
              rect 0,0 3.5,1.6 blue fill
              line 2,0.5 2,4 4.5,4 white thick
              circle 5.1,4 0.6 "P" orange fill
              arrow 5.7,4 7.6,4 blue
              line 3.5,1.6 4.4,1.6 gray dashed thin
              dim 3.5,1.6 3.5,4 "z" right
        number:
          answer: A - h - N
          significant: 3
          unit: m
          slips:
            - value: pa / G - h - N
              why: That ignores the vapor pressure, which is considerable in warm water.
            - value: A - h - N - V^2 / 19.62
              why: That also subtracts the velocity head, but NPSH is a total head and includes it.
        verify: p = pa - G * (answer + (1 + S) * V^2 / 19.62); near((p - pv) / G + V^2 / 19.62, N)
        steps:
          - title: Find the head that the atmosphere offers
            text: |
              Only the pressure above the vapor pressure can be used.
              $$\frac{@{pa} - @{pv}}{@{G}} \approx @{fix(A, 3)}\ \text{m}$$
          - title: Find the loss on the way to the pump
            text: |
              It comes out of that same supply.
              $$@{S} \times \frac{@{V}^2}{19.62} \approx @{fix(h, 3)}\ \text{m}$$
          - title: Reserve what the pump requires
            text: |
              Whatever remains can be spent on height.
              $$@{fix(A, 3)} - @{fix(h, 3)} - @{N} \approx @{sig(A - h - N, 3)}\ \text{m}$$
        takeaway: Heat, altitude and suction losses all reduce the height to which a pump can draw water.
