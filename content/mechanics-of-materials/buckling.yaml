skills:
  - Find and use the Euler load of a pinned column
  - Turn end conditions into an effective length
  - Use slenderness ratios to find the axis of buckling
  - Decide whether yielding or buckling comes first
  - Use the secant formula for an off-center load
  - Size a column for a load and a factor of safety
lessons:
  - id: euler-load
    title: The Euler Load
    cards:
      - title: A slender column fails by bending
        text: |
          If a compressed column bows a little, the load gains a lever arm and tries to bend it more, while its stiffness tries to straighten it. For an ideal elastic column with pinned ends, the load wins at the **Euler load**.
          $$P_\text{cr} = \frac{\pi^2EI}{L^2}$$
          A solid circle has $I = \pi d^4/64$. With $EI = 100$ kN·m² and $L = 2$ m, the load is 247 kN.

          The compression may come from a truss, or from blocked thermal expansion as $EA\alpha\,\Delta T$. Members in tension do not buckle.
      - title: End conditions set the effective length
        text: |
          For other ends, replace $L$ by the **effective length** $KL$, the length of one half wave of the buckled shape.

          | Ends | $K$ |
          |---|---|
          | Pinned, pinned | 1 |
          | Fixed, fixed | 0.5 |
          | Fixed, pinned | 0.7 |
          | Fixed, free | 2 |

          Only the free end can sway. Since $K$ is squared in the Euler load, fixing both ends of a pinned column makes it carry four times as much.
        figures:
          - alt: Three buckled shapes. A pinned column makes one bow, a column fixed at both ends bulges in its middle, and a column with a free top leans over.
            diagram: |
              curve 0,0 0.42,1 0.6,2 0.42,3 0,4 thick blue
              pin 0,0
              pin 0,4 above
              curve 4,0 4.06,0.4 4.3,1 4.6,2 4.3,3 4.06,3.6 4,4 thick blue
              fixed 4,0 below
              fixed 4,4 above
              curve 8,0 8.08,1 8.29,2 8.62,3 9,4 thick blue
              fixed 8,0 below
              text 0,-1.4 "K = 1"
              text 4,-1.4 "K = 0.5"
              text 8,-1.4 "K = 2"
              height 180
    problems:
      - id: pinned-push-rod
        title: The buckling load of a push rod
        skill: 1
        variants:
          - {d: 30, L: 1.5, E: 200}
          - {d: 40, L: 1.8, E: 70}
          - {d: 20, L: 0.9, E: 200}
        let:
          I: pi * d^4 / 64
          P: pi^2 * E * I / (1000 * L)^2
        prompt: |
          A straight solid rod, @{d} mm in diameter and @{L} m long, has ball joints at both ends. With $E = @{E}$ GPa, what centered compressive load makes it buckle elastically?
        number:
          answer: P
          significant: 3
          unit: kN
          slips:
            - value: 2 * P
              why: That uses the polar moment, $\pi d^4/32$. Buckling is bending about one diameter.
            - value: P / pi
              why: That has $\pi$ where the Euler load has $\pi^2$.
        verify: 'k = 64e6 * answer / (E * pi * d^4); u = ode(f(z, y) = [y[2], -k * y[1]], 0, [0, 1], L); near(u[2], -1, 0.00001)'
        steps:
          - title: Find the section's resistance to bending
            text: |
              A circle is equally stiff about every diameter.
              $$I = \frac{\pi (@{d})^4}{64} \approx @{sig(I, 4)}\ \text{mm}^4$$
          - title: Decide how long the buckled wave is
            text: |
              Ball joints act as pins, so the rod bows in one half wave over its full @{1000 * L} mm.
          - title: Find the Euler load
            text: |
              With $E$ in GPa and lengths in mm, $\pi^2EI/L^2$ is in kilonewtons.
              $$\frac{\pi^2(@{E})(@{sig(I, 4)})}{@{1000 * L}^2} \approx @{sig(P, 3)}\ \text{kN}$$
        takeaway: The Euler load depends on bending stiffness and length, with no mention of strength.
      - id: rank-four-columns
        title: Ranking columns with different ends
        skill: 2
        prompt: |
          Four slender columns have the same section and material. Only a free end can move sideways. Order them by elastic buckling load, lowest first.
        order:
          - text: 2.5 m, fixed and free
            why: It is the shortest, but its effective length of 5 m is the longest.
          - text: 4 m, pinned at both ends
            why: Its effective length is its real length, 4 m.
          - text: 5 m, fixed and pinned
            why: One fixed end cuts its effective length to about 3.5 m.
          - text: 6 m, fixed at both ends
            why: Only its middle 3 m acts as a pinned column.
        verify: 'k = root(f(z) = sin(z) - z * cos(z), 1, 5); pi / 2 / 2.5 < pi / 4 and pi / 4 < k / 5 and k / 5 < 2 * pi / 6'
        steps:
          - title: Find what decides the comparison
            text: |
              All four have the same $EI$, so the load depends only on $1/(KL)^2$.
          - title: Work out each effective length
            text: |
              The factors for fixed-free, pinned, fixed-pinned and fixed-fixed ends are 2, 1, 0.7 and 0.5.
              $$\begin{aligned} 2 \times 2.5 &= 5\ \text{m} \\ 1 \times 4 &= 4\ \text{m} \\ 0.7 \times 5 &= 3.5\ \text{m} \\ 0.5 \times 6 &= 3\ \text{m} \end{aligned}$$
          - title: Start with the longest effective length
            text: |
              The longest wave buckles most easily. Here that makes the shortest column the weakest, and the tallest the strongest.
        takeaway: Compare columns by effective length, which can reverse the order of their real lengths.
      - id: strut-reused-as-a-post
        title: A strut reused as a freestanding post
        skill: 2
        variants:
          - {P: 90, L: 4, h: 3}
          - {P: 160, L: 5, h: 2}
          - {P: 72, L: 3, h: 1.8}
        let:
          Q: P * (L / (2 * h))^2
        prompt: |
          A tube @{L} m long has an Euler load of @{P} kN with both ends pinned. It is cut to @{h} m and set upright, fixed at its base and free at its top. What is its Euler load now?
        choice:
          show: '@{sig(it, 3)} kN'
          right: {value: Q}
          wrong:
            - value: 4 * Q
              why: That allows for the new length but keeps the ends pinned.
            - value: P * L / (2 * h)
              why: That uses the ratio of the effective lengths without squaring it.
            - value: 4 * Q / 0.49
              why: That uses $K = 0.7$, which needs the top to be held against moving sideways.
        verify: 'EI = P * L^2 / pi^2; near(root(f(z) = cos(sqrt(answer / EI) * z), 0, 20), h)'
        steps:
          - title: Find the post's effective length
            text: |
              A post with a free top bends like half of a pinned column, so $KL = 2 \times @{h} = @{2 * h}$ m.
          - title: Compare with the original strut
            text: |
              Its effective length was @{L} m. The tube's $EI$ has not changed, so $P_\text{cr}(KL)^2$ is the same for both.
          - title: Scale the load
            text: |
              The @{2 * h > L ? "longer wave lowers" : "shorter wave raises"} the load by the square of the ratio.
              $$@{P} \times \left(\frac{@{L}}{@{2 * h}}\right)^2 = @{sig(Q, 3)}\ \text{kN}$$
        takeaway: A freestanding post buckles like a pinned column of twice its height.
      - id: rod-buckled-by-heat
        title: The warming that buckles a rod
        skill: 2
        kind: chain
        variants:
          - {d: 20, L: 1500, al: 12}
          - {d: 25, L: 1200, al: 23}
          - {d: 12, L: 800, al: 17}
        let:
          u: pi^2 * (d / 4)^2 / (L / 2)^2
          T: 1e6 * u / al
        prompt: |
          A straight solid rod, @{d} mm in diameter and @{L} mm long, is built into rigid walls at both ends and starts free of stress. Its expansion coefficient is $@{al} \times 10^{-6}$ per °C. What uniform temperature rise makes it buckle elastically?
        number:
          answer: T
          significant: 3
          unit: °C
          slips:
            - value: T / 4
              why: That treats the ends as pinned. Built-in ends halve the effective length.
            - value: T / 2
              why: That multiplies $L^2$ by $K$, but the whole effective length $KL$ is squared.
        verify: 'k = sqrt(al * 1e-6 * answer * (pi * d^2 / 4) / (pi * d^4 / 64)); near(root(f(z) = sin(k * z / 2), 1, 4 * L), L)'
        steps:
          - title: Set the thermal force equal to the buckling load
            text: |
              The walls block all of the expansion. The modulus is on both sides, so it cancels.
              $$\begin{aligned} EA\alpha\,\Delta T &= \frac{\pi^2EI}{(KL)^2} \\ \alpha\,\Delta T &= \frac{\pi^2 (I/A)}{(KL)^2} \end{aligned}$$
          - title: Find the strain at buckling
            text: |
              A solid circle has $I/A = d^2/16 = @{d^2 / 16}$ mm². Fixed ends give $KL = @{L / 2}$ mm.
              $$\frac{\pi^2(@{d^2 / 16})}{@{L / 2}^2} \approx @{sig(u, 4)}$$
          - title: Find the warming that supplies it
            text: |
              Each degree adds @{al} millionths of blocked strain. In degrees Celsius,
              $$\Delta T = \frac{@{sig(u, 4)}}{@{al} \times 10^{-6}} \approx @{sig(T, 3)}$$
        takeaway: A column's buckling strain depends only on its geometry, so the modulus drops out of thermal buckling.
      - id: strut-of-a-wall-bracket
        title: The load that buckles a bracket
        skill: 1
        kind: chain
        variants:
          - {a: 2, h: 1.5, EI: 20}
          - {a: 2.4, h: 1, EI: 35}
          - {a: 1.2, h: 1.6, EI: 12}
        let:
          L: hypot(a, h)
          P: pi^2 * EI / L^2
          W: P * h / L
        prompt: |
          Two light bars are pinned to a wall and to each other. Bar $AB$ is horizontal and @{a} m long, and $C$ is @{h} m below $A$. Both bars have $EI = @{EI}$ kN·m². What load $W$ causes elastic buckling in the plane of the bracket?
        figures:
          - alt: A horizontal bar runs from the wall at A to B. A sloping bar runs up to B from C, lower on the wall. The load W hangs from B.
            diagram: |
              beam 0,0 @{a},0
              beam 0,@{-h} @{a},0
              pin 0,0 "A" left
              pin 0,@{-h} "C" left
              point B @{a},0 above-right
              arrow B B+0,-0.7 "W" red
              height 170
        number:
          answer: W
          significant: 3
          unit: kN
          slips:
            - value: P
              why: That is the force in the strut when it buckles. Only its vertical component holds up the load.
            - value: pi^2 * EI / a^2 * h / a
              why: That buckles the horizontal bar, which is in tension.
            - value: P * a / L
              why: That is the horizontal component of the strut's force, which the other bar balances.
        verify: 'L = hypot(a, h); F = inv([[-1, -a / L], [0, -h / L]]) * [0, answer]; near(sqrt(-F[2] / EI) * L, pi)'
        steps:
          - title: Find which bar is compressed
            text: |
              At $B$, only the sloping bar can push upward. It also pushes $B$ away from the wall, which puts $AB$ in tension. So only $CB$ can buckle.
          - title: Find that bar's Euler load
            text: |
              It is pinned at both ends, with a length of $\sqrt{@{a}^2 + @{h}^2} = @{L}$ m.
              $$P_\text{cr} = \frac{\pi^2(@{EI})}{@{L}^2} \approx @{sig(P, 4)}\ \text{kN}$$
          - title: Balance the joint vertically
            text: |
              The strut's force has the same slope as the strut.
              $$W = @{sig(P, 4)} \times \frac{@{h}}{@{L}} \approx @{sig(W, 3)}\ \text{kN}$$
        takeaway: In a truss, find the compression members first, and then relate their Euler loads to the applied load.
  - id: slenderness
    title: Slenderness and the Way It Fails
    cards:
      - title: One number describes a column
        text: |
          The **radius of gyration** is $r = \sqrt{I/A}$, and the **slenderness ratio** is $KL/r$. Dividing the Euler load by the area gives
          $$\sigma_\text{cr} = \frac{\pi^2E}{(KL/r)^2}$$
          A solid circle has $r = d/4$. A rectangle has $r = h/\sqrt{12}$, where $h$ lies along the direction of bowing.

          A column buckles about the axis with the **larger** slenderness. A brace shortens the effective length only in the direction that it holds, so work out $KL/r$ for each axis separately.
      - title: Stocky columns yield first
        text: |
          An ideal column fails at the lower of its Euler stress and its yield strength. The two are equal at the slenderness
          $$\frac{KL}{r} = \pi\sqrt{\frac{E}{\sigma_Y}}$$
          For steel with $E = 200$ GPa and $\sigma_Y = 250$ MPa, that is about 89. At a slenderness of 140, it buckles at 101 MPa. At 50, it yields. Real columns have imperfections and fall below both lines, most of all near the corner.
        figures:
          - alt: Failure stress is flat at 250 MPa up to a slenderness of 89, and then falls along the Euler curve.
            plot: |
              x 0..200 "KL/r" step=50
              y 0..400 "Stress (MPa)" step=100
              axes height=140
              line 0,250 88.9,250 "yield" orange
              fn 1973921/x^2 on=88.9..200 "Euler" blue
              fn 1973921/x^2 on=70..88.9 dashed gray
    problems:
      - id: slenderness-of-a-flat-bar
        title: The slenderness of a rectangular bar
        skill: 3
        variants:
          - {b: 30, h: 60, L: 2000}
          - {b: 40, h: 100, L: 2400}
          - {b: 25, h: 40, L: 1200}
        let:
          r: b / sqrt(12)
          s: 0.7 * L / r
        prompt: |
          A column @{L} mm long has a solid section of @{b} mm by @{h} mm. It is fixed at its base and pinned at its top, with $K = 0.7$ in every direction. What slenderness ratio $KL/r$ governs its buckling?
        number:
          answer: s
          significant: 3
          slips:
            - value: s * b / h
              why: That is the ratio for the strong axis. The column bows the easier way, across its thin dimension.
            - value: s / 0.7
              why: That uses the real length instead of the effective length.
            - value: 0.7 * L / (b / 2)
              why: That uses half the thickness as $r$. The radius of gyration is $\sqrt{I/A}$.
        verify: 'I = min(integrate(f(z) = h * z^2, -b / 2, b / 2), integrate(g(z) = b * z^2, -h / 2, h / 2)); near(b * h / answer^2, I / (0.7 * L)^2)'
        steps:
          - title: Decide which way the column bows
            text: |
              The effective length is the same both ways, so the smaller $I$ governs. That is the one with the @{b} mm dimension cubed.
          - title: Find the radius of gyration for that axis
            text: |
              Dividing $I$ by the area cancels the other dimension.
              $$r = \frac{@{b}}{\sqrt{12}} \approx @{sig(r, 4)}\ \text{mm}$$
          - title: Compare the effective length with it
            text: |
              Both are in millimeters, so the ratio has no unit.
              $$\frac{0.7 \times @{L}}{@{sig(r, 4)}} \approx @{sig(s, 3)}$$
        takeaway: With the same restraint in every direction, the least radius of gyration governs.
      - id: best-fix-for-a-slender-strut
        title: The best upgrade for a slender strut
        skill: 4
        prompt: |
          An ideal solid round steel strut has $KL/r = 180$, $E = 200$ GPa and a yield strength of 250 MPa. Which one change raises its failure load the most?
        choice:
          right: Increase its diameter by 20%
          wrong:
            - text: Use a steel with three times the yield strength
              why: The strut buckles at about 61 MPa, far below yield, and the stronger steel has the same modulus.
            - text: Reduce its length by 20%
              why: Length is only squared in the Euler load, so this multiplies the load by about 1.56.
            - text: Make it square, with the same area
              why: A square has only about 5% more moment of inertia than a circle of equal area.
        verify: 'F(A, I, L, Y) = min(A * Y, pi^2 * 200000 * I / L^2); A = pi * 4; I = pi * 4; F(1.44 * A, 1.2^4 * I, 180, 250) > max(F(A, I, 180, 750), F(A, I, 144, 250), F(A, A^2 / 12, 180, 250)) and answer == "Increase its diameter by 20%"'
        steps:
          - title: Find how the strut fails now
            text: |
              Its Euler stress is far below 250 MPa, so it buckles and its yield strength is not being used.
              $$\frac{\pi^2(200000)}{180^2} \approx 60.9\ \text{MPa}$$
          - title: See how each change affects the Euler load
            text: |
              The load follows $I/L^2$. The larger diameter gives $1.2^4 \approx 2.07$, and the shorter length gives $1/0.8^2 \approx 1.56$. The square gives $\pi/3 \approx 1.05$.
          - title: Check that the best option still buckles
            text: |
              The thicker strut has a slenderness of 150 and an Euler stress of about 88 MPa. That is below yield, so it gains the full factor of 2.07.
        takeaway: A slender column needs a stiffer shape or a shorter effective length, not a stronger grade of metal.
      - id: length-where-buckling-takes-over
        title: The length at which buckling takes over
        skill: 4
        kind: chain
        variants:
          - {d: 60, E: 200, Y: 350}
          - {d: 50, E: 70, Y: 270}
          - {d: 80, E: 200, Y: 280}
        let:
          s: pi * sqrt(1000 * E / Y)
          L: s * d / 8
        prompt: |
          An ideal solid round post of diameter @{d} mm is fixed at its base and free at its top. It has $E = @{E}$ GPa and is linear elastic up to its yield strength of @{Y} MPa. Above what height will a centered load buckle it before it yields?
        number:
          answer: L
          significant: 3
          unit: mm
          slips:
            - value: 2 * L
              why: That is the effective length. A post with a free top is only half as tall as its effective length.
            - value: 4 * L
              why: That uses $K = 0.5$, which belongs to a column fixed at both ends.
        verify: 'near(answer, root(f(L) = pi^2 * 1000 * E * pi * d^4 / 64 / (4 * L^2) - Y * pi * d^2 / 4, 10, 5000))'
        steps:
          - title: Find the slenderness at which the two failures tie
            text: |
              Set the Euler stress equal to the yield strength, and solve for $KL/r$.
              $$\frac{KL}{r} = \pi\sqrt{\frac{@{1000 * E}}{@{Y}}} \approx @{sig(s, 4)}$$
          - title: Describe this post
            text: |
              A solid circle has $r = d/4 = @{d / 4}$ mm. A fixed base with a free top has $K = 2$.
          - title: Solve for the height
            text: |
              Any taller post has an Euler stress below yield.
              $$L = \frac{@{sig(s, 4)} \times @{d / 4}}{2} \approx @{sig(L, 3)}\ \text{mm}$$
        takeaway: The material sets the slenderness at which buckling takes over, and the section and ends turn it into a length.
      - id: failure-load-of-a-tube
        title: The failure load of an ideal tube
        skill: 4
        kind: chain
        variants:
          - {A: 1400, I: 1.26, L: 3, Y: 250}
          - {A: 700, I: 0.28, L: 4.8, Y: 350}
          - {A: 2000, I: 3.2, L: 4.8, Y: 300}
        let:
          r: sqrt(1e6 * I / A)
          s: 500 * L / r
          c: pi^2 * 200000 / s^2
          P: min(c, Y) * A / 1000
        prompt: |
          A round steel tube @{L} m long is fixed at both ends, with no sway. It has $A = @{A}$ mm², $I = @{I} \times 10^6$ mm⁴ and $E = 200$ GPa. Treat it as perfectly straight, and elastic up to its yield strength of @{Y} MPa. What centered load makes it fail?
        number:
          answer: P
          significant: 3
          unit: kN
          slips:
            - value: max(c, Y) * A / 1000
              why: 'That is the @{c > Y ? "Euler load, but the tube yields" : "load for yielding, but the tube buckles"} before it gets there.'
            - value: c * A / 4000
              why: That is the Euler load with pinned ends. Fixed ends halve the effective length.
        verify: 'near(max(1000 * answer / (A * Y), sqrt(answer / (200 * I)) * L / (2 * pi)), 1)'
        steps:
          - title: Find the slenderness
            text: |
              The radius of gyration is $\sqrt{I/A} = @{r}$ mm, and fixed ends give $K = 0.5$.
              $$\frac{KL}{r} = \frac{@{500 * L}}{@{r}} = @{s}$$
          - title: Compare the Euler stress with yield
            text: |
              Buckling would need
              $$\frac{\pi^2(200000)}{@{s}^2} \approx @{sig(c, 4)}\ \text{MPa}$$
              That is @{c > Y ? "above" : "below"} @{Y} MPa, so the tube @{c > Y ? "yields" : "buckles"} first.
          - title: Turn the lower stress into a load
            text: |
              The stress is uniform until failure begins.
              $$@{sig(min(c, Y), 4)} \times @{A} \approx @{sig(1000 * P, 3)}\ \text{N}$$
              That is @{sig(P, 3)} kN.
        takeaway: An Euler load means something only if its stress is below the yield strength.
      - id: column-braced-one-way
        title: A column braced in one direction
        skill: 3
        kind: chain
        variants:
          - {L: 9, A: 3000, rx: 60, ry: 37.5}
          - {L: 8, A: 3400, rx: 80, ry: 32}
          - {L: 10.4, A: 4700, rx: 65, ry: 40}
        let:
          sx: 1000 * L / rx
          sy: 500 * L / ry
          s: max(sx, sy)
          k: pi^2 * 200 * A
        prompt: |
          A steel column @{L} m tall is pinned at both ends about both axes. It has $A = @{A}$ mm², radii of gyration $r_x = @{rx}$ mm and $r_y = @{ry}$ mm, and $E = 200$ GPa. A brace at mid-height stops sideways movement there for buckling about the weak $y$-axis only. What is the elastic flexural buckling load?
        figures:
          - alt: Two views of one pinned column. For bending about x it has no brace. For bending about y it is braced at mid-height.
            diagram: |
              beam 0,0 0,5
              pin 0,0
              pin 0,5 above
              beam 5,0 5,5
              pin 5,0
              pin 5,5 above
              line 5,2.5 7.6,2.5 "brace" orange above
              ground 7.6,1.9 7.6,3.1 right
              text 0,-1.6 "about x"
              text 5,-1.6 "about y"
              dim 0,0 0,5 "@{L} m" left offset=26
              height 190
        number:
          answer: k / s^2
          significant: 3
          unit: kN
          slips:
            - value: k / min(sx, sy)^2
              why: That is the load for the axis with the smaller slenderness. The column buckles about the other one first.
            - value: k / (2 * sy)^2
              why: That ignores the brace, which halves the effective length about the weak axis.
        verify: 'w(r) = sqrt(answer / (200 * A * r^2)) * 1000 * L / pi; near(max(w(rx), w(ry) / 2), 1)'
        steps:
          - title: Give each axis its own effective length
            text: |
              About $x$, the column can bow over its whole height. About $y$, the brace forces two half waves.
              $$\frac{KL}{r_x} = \frac{@{1000 * L}}{@{rx}} = @{sx}$$
              $$\frac{KL}{r_y} = \frac{@{500 * L}}{@{ry}} = @{sy}$$
          - title: Find the stress for the more slender axis
            text: |
              @{sx > sy ? "With the brace in place, the strong axis governs" : "Even with the brace, the weak axis still governs"}.
              $$\frac{\pi^2(200000)}{@{s}^2} \approx @{sig(1000 * k / A / s^2, 4)}\ \text{MPa}$$
          - title: Multiply by the area
            text: |
              The whole section carries this stress as buckling begins.
              $$@{sig(1000 * k / A / s^2, 4)} \times @{A} \approx @{sig(1000 * k / s^2, 3)}\ \text{N}$$
              That is @{sig(k / s^2, 3)} kN.
        takeaway: Bracing the weak axis can make the strong axis critical, so compare both slenderness ratios.
  - id: real-columns
    title: Eccentric Loads and Column Design
    cards:
      - title: Put the factor of safety on the load
        text: |
          To carry a working load $P$ with a factor of safety $n$, a column must not buckle below $nP$. Solve the Euler formula for the section.
          $$I = \frac{nP(KL)^2}{\pi^2E}$$
          For 50 kN, $n = 2$, $KL = 2000$ mm and $E = 200$ GPa, that is about 203,000 mm⁴. A square has $I = b^4/12$, and a tube has $\pi(D^4 - d^4)/64$.

          Finally, check that $nP/A$ is within the elastic range, since the Euler formula assumed so.
      - title: Bowing magnifies an offset
        text: |
          A load at an offset $e$ bends the column from the start, and the bowing lengthens its lever arm to $e\sec\phi$, where
          $$\phi = \frac{\pi}{2}\sqrt{\frac{P}{P_\text{cr}}}$$
          This angle is in **radians**, and $P_\text{cr}$ is the Euler load in the plane of bending. The peak compression follows the **secant formula**.
          $$\sigma_\text{max} = \frac{P}{A} + \frac{Pec}{I}\sec\phi$$
          At a quarter of the Euler load, $\phi = \pi/4$, so the bending stress is magnified 1.41 times.
        figures:
          - alt: A column is loaded along a line just left of its ends. It bows to the right, so its middle is farther from the line of the load.
            diagram: |
              curve 0,0 0.64,1.25 0.9,2.5 0.64,3.75 0,5 thick blue
              line 0,0 -0.8,0 thick blue
              line 0,5 -0.8,5 thick blue
              text -0.35,4.6 "e"
              line -0.8,0 -0.8,5 dashed gray
              arrow -0.8,6.2 -0.8,5 "P" red
              arrow -0.8,-1.2 -0.8,0 red
              arrow -0.8,2.5 0.9,2.5 both orange
              text 1.1,2.5 "e sec φ" right orange
              height 190
    problems:
      - id: doubling-an-eccentric-load
        title: Doubling an off-center load
        skill: 5
        prompt: |
          A slender pinned column carries an off-center load equal to 30% of its Euler load. The load is doubled at the same offset, and the column stays elastic. What happens to the peak compressive stress?
        choice:
          right: It more than doubles, as the lever arm grows
          wrong:
            - text: It exactly doubles, as the material is linear
              why: The material is linear, but the geometry is not. The moment depends on a deflection that also grows.
            - text: It less than doubles, as bowing relieves it
              why: The column bows away from the load's line, which adds moment instead of relieving it.
            - text: It exactly quadruples, as the moment is squared
              why: Nothing here is squared. The direct stress doubles, and the bending stress grows by a factor of about 3.8.
        steps:
          - title: Split the peak stress into its two parts
            text: |
              The direct part $P/A$ doubles. The bending part is $Pec/I$ times a magnifier, $\sec\phi$.
          - title: Compare the magnifiers
            text: |
              The angle is $\tfrac{\pi}{2}\sqrt{P/P_\text{cr}}$, which rises from 0.860 to 1.217 rad. Its secant rises from 1.53 to 2.88.
          - title: Put the parts back together
            text: |
              The bending part grows by $2 \times 2.88/1.53 \approx 3.8$. So the total grows by a factor between 2 and 3.8.
        takeaway: Stress is not proportional to load in an eccentric column, so apply a factor of safety to the load.
      - id: square-timber-post
        title: Sizing a square timber post
        skill: 6
        variants:
          - {P: 60, L: 3.5, E: 11, n: 3}
          - {P: 40, L: 3, E: 12, n: 2.5}
          - {P: 120, L: 4.5, E: 10, n: 2.5}
        let:
          I: n * P * (1000 * L)^2 / (pi^2 * E)
          b: (12 * I)^0.25
        prompt: |
          A square timber post, @{L} m long and pinned at both ends, must carry a centered @{P} kN with a factor of safety of @{n} against buckling. The timber has $E = @{E}$ GPa and is elastic up to 25 MPa. What is the smallest side length?
        number:
          answer: b
          significant: 3
          unit: mm
          slips:
            - value: b / n^0.25
              why: That post would buckle at the working load itself.
            - value: sqrt(1000 * n * P / 25)
              why: That sizes the post against crushing only. It would buckle at a lower load.
        verify: 'near(sqrt(n * P / (E * integrate(f(z) = answer * z^2, -answer / 2, answer / 2))) * 1000 * L, pi)'
        steps:
          - title: Find the stiffness that the factored load needs
            text: |
              The Euler load must be $@{n} \times @{P} = @{n * P}$ kN. In kN, mm and GPa,
              $$\begin{aligned} I &= \frac{@{n * P}(@{1000 * L})^2}{\pi^2(@{E})} \\ &\approx @{sig(I, 4)}\ \text{mm}^4 \end{aligned}$$
          - title: Find the square that supplies it
            text: |
              A square of side $b$ has $I = b^4/12$.
              $$\begin{aligned} b &= \sqrt[4]{12(@{sig(I, 4)})} \\ &\approx @{sig(b, 3)}\ \text{mm} \end{aligned}$$
          - title: Confirm that it is elastic at that load
            text: |
              The factored load over $b^2$ is about @{sig(1000 * n * P / b^2, 3)} MPa. That is below 25 MPa, so the Euler formula applies.
        takeaway: Size a slender column by its moment of inertia, and then check its stress.
      - id: secant-stress-in-a-tube
        title: Peak stress in an eccentric column
        skill: 5
        kind: chain
        variants:
          - {P: 200, u: 20, L: 4, A: 2260, I: 3.34, c: 50}
          - {P: 400, u: 30, L: 5, A: 4540, I: 15.3, c: 75}
          - {P: 120, u: 15, L: 3, A: 1500, I: 1.41, c: 40}
        let:
          Pc: pi^2 * 200 * I / L^2
          q: pi / 2 * sqrt(P / Pc)
          a: 1000 * P / A
          m: P * u * c / (1000 * I)
          s: a + m / cos(q)
        prompt: |
          A square steel tube, @{2 * c} mm wide and @{L} m long, is pinned at both ends. It has $A = @{A}$ mm², $I = @{I} \times 10^6$ mm⁴ and $E = 200$ GPa. A compressive load of @{P} kN acts along a line parallel to its axis, offset @{u} mm toward the middle of one face. Allowing for its deflection, what is the largest elastic compressive stress?
        number:
          answer: s
          significant: 3
          unit: MPa
          slips:
            - value: a + m
              why: That has no magnification, which comes from ignoring the bowing or from taking the secant in degrees.
            - value: (a + m) / cos(q)
              why: That magnifies the direct stress too. Bowing increases only the moment.
            - value: m / cos(q)
              why: That is the bending stress alone, without the direct compression.
        verify: 'y1 = ode(f(z, y) = [y[2], -P / (200 * I) * y[1]], 0, [1, 0], L / 2); arm = (answer - 1000 * P / A) * 1000 * I / (c * P); near(arm * y1[1], u)'
        steps:
          - title: Find how close the column is to buckling
            text: |
              Its rigidity is $200 \times @{I} = @{200 * I}$ kN·m².
              $$P_\text{cr} = \frac{\pi^2(@{200 * I})}{@{L}^2} \approx @{sig(Pc, 4)}\ \text{kN}$$
          - title: Find how much the offset is magnified
            text: |
              The angle is in radians.
              $$\phi = \frac{\pi}{2}\sqrt{\frac{@{P}}{@{sig(Pc, 4)}}} \approx @{sig(q, 4)}$$
              Its secant is @{sig(1 / cos(q), 4)}.
          - title: Find the stresses before magnification
            text: |
              These are $P/A$ and $Pec/I$, with $c = @{c}$ mm.
              $$\frac{@{1000 * P}}{@{A}} \approx @{sig(a, 4)}\ \text{MPa}$$
              $$\frac{@{1000 * P}(@{u})(@{c})}{@{I} \times 10^6} \approx @{sig(m, 4)}\ \text{MPa}$$
          - title: Combine them at mid-height
            text: |
              Only the bending part is magnified.
              $$\begin{aligned} \sigma &= @{sig(a, 4)} + @{sig(m, 4)} \times @{sig(1 / cos(q), 4)} \\ &\approx @{sig(s, 3)}\ \text{MPa} \end{aligned}$$
        takeaway: The secant formula is direct stress plus bending stress, with the lever arm enlarged by the bowing.
      - id: wall-of-a-tubular-column
        title: The wall that a tubular column needs
        skill: 6
        kind: chain
        variants:
          - {D: 100, L: 6, P: 80, n: 2.5}
          - {D: 140, L: 8, P: 180, n: 2}
          - {D: 80, L: 5, P: 40, n: 3}
        let:
          I: n * P * (700 * L)^2 / (pi^2 * 200)
          d: (D^4 - 64 * I / pi)^0.25
          t: (D - d) / 2
          A: pi * (D^2 - d^2) / 4
        prompt: |
          A round steel tube with an outside diameter of @{D} mm forms a column @{L} m long, with $K = 0.7$. It must carry a centered @{P} kN with a factor of safety of @{n} against both Euler buckling and yielding. Take $E = 200$ GPa and a yield strength of 250 MPa. What is the thinnest wall that will do?
        number:
          answer: t
          significant: 3
          unit: mm
          slips:
            - value: 2 * t
              why: That is the difference between the diameters, which spans two walls.
            - value: (D - sqrt(D^2 - 16 * n * P / pi)) / 2
              why: That wall is enough against yielding, but the column would buckle.
            - value: (D - (D^4 - 64 * I / n / pi)^0.25) / 2
              why: That leaves out the factor of safety, so the tube would buckle at its working load.
        verify: 'I = integrate(f(r) = pi * r^3, D / 2 - answer, D / 2); A = pi * (D - answer) * answer; near(min(pi^2 * 200 * I / (700 * L)^2, A / 4), n * P)'
        steps:
          - title: Find the moment of inertia that buckling demands
            text: |
              The factored load is @{n * P} kN, and $KL = @{700 * L}$ mm.
              $$\begin{aligned} I &= \frac{@{n * P}(@{700 * L})^2}{\pi^2(200)} \\ &\approx @{sig(I, 4)}\ \text{mm}^4 \end{aligned}$$
          - title: Find the largest bore that leaves this much
            text: |
              Rearranging the formula for a tube gives $d^4 = D^4 - 64I/\pi$.
              $$\begin{aligned} d &= \sqrt[4]{@{D}^4 - @{sig(64 * I / pi, 4)}} \\ &\approx @{fix(d, 2)}\ \text{mm} \end{aligned}$$
          - title: Turn the bore into a wall
            text: |
              The difference is shared by two sides.
              $$t = \frac{@{D} - @{fix(d, 2)}}{2} \approx @{sig(t, 3)}\ \text{mm}$$
          - title: Check the other kind of failure
            text: |
              This tube has about @{sig(A, 3)} mm², so the factored load causes about @{sig(1000 * n * P / A, 2)} MPa. That is below 250 MPa, so buckling governs.
        takeaway: Size a column for the failure that you expect, and then confirm that the other one does not come first.
      - id: allowable-offset-on-a-post
        title: How far off center a post can be loaded
        skill: 5
        kind: chain
        variants:
          - {P: 80, L: 2, A: 2260, I: 3.34, c: 50, Y: 250}
          - {P: 200, L: 3, A: 4540, I: 15.3, c: 75, Y: 350}
          - {P: 70, L: 1.5, A: 1500, I: 1.41, c: 40, Y: 300}
        let:
          F: 2 * P
          Pc: pi^2 * 200 * I / (2 * L)^2
          q: pi / 2 * sqrt(F / Pc)
          m: Y - 1000 * F / A
          arm: 1000 * m * I / (F * c)
          u: arm * cos(q)
        prompt: |
          A square steel tube, @{2 * c} mm wide and @{L} m tall, is fixed at its base and free at its top. It has $A = @{A}$ mm², $I = @{I} \times 10^6$ mm⁴, $E = 200$ GPa and a yield strength of @{Y} MPa. A vertical working load of @{P} kN acts on top, offset toward the middle of one face. Allowing for deflection, what offset $e$ makes yielding begin at **twice** the working load?
        figures:
          - alt: A post is fixed at the ground. A short bracket at its free top carries a downward load at a distance e from its axis.
            diagram: |
              beam 0,0 0,5 1.2,5
              fixed 0,0 below
              arrow 1.2,6.6 1.2,5.1 "P" red
              dim 0,5 1.2,5 "e" below
              dim 0,0 0,5 "@{L} m" left offset=28
              height 190
        number:
          answer: u
          significant: 3
          unit: mm
          slips:
            - value: arm
              why: That is the whole lever arm at the base, which includes the sway of the top.
            - value: arm * cos(q / sqrt(2))
              why: That halves the yield stress at the working load. The magnification must be found at the doubled load.
            - value: arm * cos(q / 2)
              why: That uses the post's real height as its effective length, but its top is free to sway.
        verify: 'arm = (Y - 2000 * P / A) * 1000 * I / (2 * P * c); y1 = ode(f(z, y) = [y[2], -2 * P / (200 * I) * y[1]], 0, [arm, 0], L); near(answer, y1[1])'
        steps:
          - title: Find the stress left for bending at the doubled load
            text: |
              The load of @{F} kN uses part of the yield strength in direct compression.
              $$@{Y} - \frac{@{1000 * F}}{@{A}} \approx @{sig(m, 4)}\ \text{MPa}$$
          - title: Find the lever arm that uses it up
            text: |
              At the base, the arm is $\sigma I/(Pc)$, with $c = @{c}$ mm.
              $$\frac{@{sig(m, 4)} \times @{I} \times 10^6}{@{1000 * F}(@{c})} \approx @{sig(arm, 4)}\ \text{mm}$$
          - title: Find the secant angle at that load
            text: |
              With $KL = @{2 * L}$ m and $EI = @{200 * I}$ kN·m², the Euler load is @{sig(Pc, 4)} kN.
              $$\phi = \frac{\pi}{2}\sqrt{\frac{@{F}}{@{sig(Pc, 4)}}} \approx @{sig(q, 4)}$$
          - title: Remove the magnification
            text: |
              The arm is $e\sec\phi$, so multiply it by $\cos\phi \approx @{sig(cos(q), 4)}$.
              $$@{sig(arm, 4)} \times @{sig(cos(q), 4)} \approx @{sig(u, 3)}\ \text{mm}$$
        takeaway: Evaluate the secant at the factored load, because the magnification grows as the load does.
