skills:
  - Find the torque carried by each segment of a shaft
  - Find the shear stress in solid and hollow round shafts
  - Find the angle of twist of uniform and stepped shafts
  - Match a shaft's size to its power and speed
  - Share a torque between the two fixed ends of a shaft
  - Use shear flow in a thin-walled closed tube
lessons:
  - id: torque-and-stress
    title: Torque and Shear Stress
    cards:
      - title: Torque changes at every gear
        text: |
          On a shaft at rest or at steady speed, the applied torques balance. To find the **internal torque** in a segment, cut it and add the torques on one side, with opposite senses given opposite signs.

          Here a motor puts in 500 N·m, and two gears take off 200 N·m and 300 N·m. The first segment carries all 500 N·m. Beyond the first gear, only 300 N·m is left. In these side views, an arrow on a gear shows which way its near edge is pushed.
        figures:
          - alt: A shaft has three wheels. The left one is turned one way by 500 newton meters, and the next two are turned the other way by 200 and 300.
            diagram: |
              beam 0,0 8,0
              rect -0.3,-1 0.3,1 fill gray
              rect 3.7,-1 4.3,1 fill gray
              rect 7.7,-1 8.3,1 fill gray
              arrow 0,-0.8 0,0.8 green
              arrow 4,0.8 4,-0.8 red
              arrow 8,0.8 8,-0.8 red
              text 0,1.5 "500 N·m"
              text 4,1.5 "200 N·m"
              text 8,1.5 "300 N·m"
              height 100
      - title: Stress grows from the axis outward
        text: |
          In an elastic round shaft, shear stress is proportional to the distance $\rho$ from the axis.
          $$\tau = \frac{T\rho}{J} \qquad J = \frac{\pi}{32}(D^4 - d^4)$$
          Here $J$ is the polar moment of area, for outside diameter $D$ and bore $d$. At the surface of a **solid** shaft, this becomes
          $$\tau_\text{max} = \frac{16T}{\pi D^3}$$
          Put the torque in N·mm. A 20 mm shaft under 100 N·m has
          $$\frac{16(100000)}{\pi (20)^3} \approx 63.7\ \text{MPa}$$
          Metal near the axis has little stress and little leverage, which is why tubes are efficient.
    problems:
      - id: torques-along-a-line-shaft
        title: Torques along a line shaft
        skill: 1
        variants:
          - {a: 250, c: 400, d: 150}
          - {a: 500, c: 120, d: 300}
        prompt: |
          A shaft turns at a steady speed in frictionless bearings. Gear $B$ drives it with @{a + c + d} N·m. Gears $A$, $C$ and $D$ take off @{a}, @{c} and @{d} N·m, and the end $E$ is free to turn. Match each segment to the magnitude of its internal torque.
        figures:
          - alt: Gears A, B, C and D lie in order along a shaft, which continues to the end E. The torque at B opposes the other three.
            diagram: |
              beam 0,0 9.5,0
              rect -0.3,-1 0.3,1 fill gray
              rect 2.2,-1 2.8,1 fill gray
              rect 4.7,-1 5.3,1 fill gray
              rect 7.2,-1 7.8,1 fill gray
              arrow 0,0.8 0,-0.8 red
              arrow 2.5,-0.8 2.5,0.8 green
              arrow 5,0.8 5,-0.8 red
              arrow 7.5,0.8 7.5,-0.8 red
              text 0,1.5 "A"
              text 2.5,1.5 "B"
              text 5,1.5 "C"
              text 7.5,1.5 "D"
              text 9.5,0.7 "E"
              height 100
        match:
          - left: Segment $AB$
            right: '@{a} N·m'
            why: Only gear $A$ lies to the left of a cut here.
          - left: Segment $BC$
            right: '@{c + d} N·m'
            why: This segment feeds both of the gears to its right.
          - left: Segment $CD$
            right: '@{d} N·m'
            why: Gear $C$ has taken its share, which leaves only the torque for $D$.
          - left: Segment $DE$
            right: 0 N·m
            why: Nothing beyond $D$ resists the rotation, so this part turns without being twisted.
        steps:
          - title: Cut near the ends, where one side is simple
            text: |
              To the left of a cut in $AB$ there is only the @{a} N·m at $A$. To the right of a cut in $DE$ there is no torque at all.
          - title: Work inward from the right
            text: |
              Passing $D$ adds @{d} N·m, which $CD$ carries. Passing $C$ adds more in the same sense, so $BC$ carries $@{d} + @{c} = @{c + d}$ N·m.
          - title: Check at the driving gear
            text: |
              The segments on its two sides must use up its torque, and $@{a} + @{c + d} = @{a + c + d}$. No segment carries the whole input.
        takeaway: A segment carries the net torque applied on one side of it, which need not equal the torque of either neighboring gear.
      - id: stress-at-the-bore
        title: Stress on the inside of a hollow shaft
        skill: 2
        variants:
          - {D: 60, d: 40, T: 2.4}
          - {D: 80, d: 60, T: 5}
          - {D: 50, d: 30, T: 1.2}
        let:
          J: pi * (D^4 - d^4) / 32
          s: 1e6 * T * d / 2 / J
        prompt: |
          An elastic hollow shaft has an outside diameter of @{D} mm and an inside diameter of @{d} mm. It carries a torque of @{T} kN·m. What is the shear stress on its cross section at the **inner** radius?
        number:
          answer: s
          significant: 3
          unit: MPa
          slips:
            - value: s * D / d
              why: That is the peak stress, at the outer radius.
            - value: 2 * s
              why: That uses the inside diameter as the distance from the axis, or the bending value $I$ in place of $J$.
            - value: 16e6 * T * d / (pi * D^4)
              why: That uses the polar moment of a solid shaft, although the core is missing.
        verify: 'near(integrate(f(r) = answer * r / (d / 2) * r * 2 * pi * r, d / 2, D / 2), 1e6 * T)'
        steps:
          - title: Find the polar moment of the ring
            text: |
              Take the bore's share from that of the full circle.
              $$\begin{aligned} J &= \frac{\pi}{32}(@{D}^4 - @{d}^4) \\ &\approx @{sig(J, 4)}\ \text{mm}^4 \end{aligned}$$
          - title: Evaluate the stress at the radius asked for
            text: |
              The inner surface is @{d / 2} mm from the axis, and one kN·m is $10^6$ N·mm.
              $$\begin{aligned} \tau &= \frac{(@{T} \times 10^6)(@{d / 2})}{@{sig(J, 4)}} \\ &\approx @{sig(s, 3)}\ \text{MPa} \end{aligned}$$
          - title: Compare with the outside
            text: |
              The outer surface has @{sig(s * D / d, 3)} MPa. The stress falls along a straight line that would reach zero at the axis, not at the bore.
        takeaway: Torsional stress is proportional to distance from the axis, so the whole wall of a tube is working.
      - id: where-to-put-the-drive
        title: Arranging pulleys on a shaft
        skill: 1
        prompt: |
          A drive pulley M supplies 900 N·m to a uniform shaft at steady speed. Pulleys P, Q and R take off 200, 300 and 400 N·m. Which order along the shaft makes the largest internal torque as small as possible?
        choice:
          right: P, Q, M, R
          wrong:
            - text: P, M, Q, R
              why: The drive is between the loads, but the segment that feeds Q and R carries 700 N·m.
            - text: Q, M, R, P
              why: Putting the two largest loads beside the drive is not enough. The segment that feeds R and P carries 600 N·m.
            - text: M, R, Q, P
              why: Taking off the largest load first still leaves the segment next to the drive with all 900 N·m.
        verify: 'w(v) = max(abs(cumsum(v))); best = min(w([2, 3, -9, 4]), w([2, -9, 3, 4]), w([3, -9, 4, 2]), w([-9, 4, 3, 2])); w(answer == "P, Q, M, R" ? [2, 3, -9, 4] : answer == "P, M, Q, R" ? [2, -9, 3, 4] : answer == "Q, M, R, P" ? [3, -9, 4, 2] : [-9, 4, 3, 2]) == best'
        steps:
          - title: Locate the most heavily loaded segments
            text: |
              Torque drops at each pulley on the way out from the drive. So the worst segment touches M, and it carries the total of the loads on its side.
          - title: List the ways to split the loads
            text: |
              The two sides can carry 0 and 900, 200 and 700, 300 and 600, or 400 and 500 N·m.
          - title: Choose the most even split
            text: |
              With P and Q on one side and R on the other, no segment carries more than $200 + 300 = 500$ N·m.
        takeaway: Place the drive so that the loads on its two sides are as nearly equal as possible.
      - id: peak-stress-in-a-stepped-shaft
        title: The peak stress in a stepped shaft
        skill: 2
        kind: chain
        variants:
          - {D: 50, d: 30, TB: 1900, TC: 300}
          - {D: 60, d: 35, TB: 2500, TC: 600}
          - {D: 40, d: 25, TB: 1150, TC: 150}
        let:
          s1: 16000 * (TB - TC) / (pi * D^3)
          s2: 16000 * TC / (pi * d^3)
        prompt: |
          A solid elastic shaft is fixed at $A$. Segment $AB$ has a diameter of @{D} mm, and $BC$ has @{d} mm. Torques of @{TB} N·m at $B$ and @{TC} N·m at $C$ act in **opposite** senses. Ignoring stress concentrations, what is the largest shear stress in the shaft?
        figures:
          - alt: A thick segment runs from the wall at A to B, and a thin one from B to the free end C. The torques at B and C turn opposite ways.
            diagram: |
              ground 0,-1.4 0,1.4 left
              rect 0,-0.7 4,0.7 fill
              rect 4,-0.4 8,0.4 fill
              curve 3.7,-1.2 4.2,0 3.7,1.2 arrow green
              curve 7.7,1.1 8.2,0 7.7,-1.1 arrow red
              text 3.9,1.7 "@{TB} N·m"
              text 7.9,1.7 "@{TC} N·m"
              text 0.4,-1.7 "A"
              text 4,-1.7 "B"
              text 8,-1.7 "C"
              height 130
        number:
          answer: max(s1, s2)
          significant: 3
          unit: MPa
          slips:
            - value: min(s1, s2)
              why: That is the peak in the less stressed segment. Both torque and diameter differ, so both segments need checking.
            - value: 16000 * TB / (pi * D^3)
              why: That gives $AB$ the torque applied at $B$. The opposite torque at $C$ cancels part of it.
            - value: 16000 * (TB + TC) / (pi * D^3)
              why: That adds the two torques in $AB$, but they act in opposite senses.
        verify: 'cap(c) = integrate(f(r) = answer * r / c * 2 * pi * r^2, 0, c) / 1000; near(max((TB - TC) / cap(D / 2), TC / cap(d / 2)), 1)'
        steps:
          - title: Find the torque inside each segment
            text: |
              Work from the free end. Segment $BC$ carries @{TC} N·m, and $AB$ carries the difference, $@{TB} - @{TC} = @{TB - TC}$ N·m.
          - title: Find the surface stress in each
            text: |
              Both are solid, so use $16T/(\pi D^3)$ with the torque in N·mm. For $AB$ and then $BC$,
              $$\frac{16(@{1000 * (TB - TC)})}{\pi (@{D})^3} \approx @{sig(s1, 3)}\ \text{MPa}$$
              $$\frac{16(@{1000 * TC})}{\pi (@{d})^3} \approx @{sig(s2, 3)}\ \text{MPa}$$
          - title: Compare the two segments
            text: |
              The @{s1 > s2 ? "thick segment governs despite its size" : "thin segment governs despite its smaller torque"}, with @{sig(max(s1, s2), 3)} MPa.
        takeaway: In a solid stepped shaft, the critical segment has the largest ratio of torque to diameter cubed.
      - id: tube-of-the-same-weight
        title: The same metal made into a tube
        skill: 2
        kind: chain
        variants:
          - {k: 0.6, T: 500}
          - {k: 0.8, T: 300}
          - {k: 0.7, T: 800}
        let:
          m: 1 / sqrt(1 - k^2)
          r: m^3 * (1 - k^4)
        prompt: |
          A solid round shaft reaches its allowable shear stress at a torque of @{T} N·m. It is replaced by a tube of the same material, length and **weight**, whose inside diameter is @{k} times its outside diameter. What torque brings the tube to the same stress?
        number:
          answer: r * T
          significant: 3
          unit: N·m
          slips:
            - value: T * (1 - k^4)
              why: That keeps the outside diameter and bores out the center, which makes the shaft lighter.
            - value: T * r * m
              why: That scales the torque by $J$ alone. The tube's surface is also farther from the axis, so use $J/c$.
        verify: 'c = root(g(z) = z^2 - (k * z)^2 - 1, 0, 10); near(answer / T, integrate(f(r) = r^3 / c, k * c, c) / integrate(h(r) = r^3, 0, 1))'
        steps:
          - title: Use the equal weights to size the tube
            text: |
              The areas must match. With solid diameter $D_s$ and tube diameter $D$, that means $D^2(1 - @{k}^2) = D_s^2$.
              $$\frac{D}{D_s} = \frac{1}{\sqrt{@{1 - k^2}}} \approx @{sig(m, 4)}$$
          - title: Write the torque at a given stress
            text: |
              It is $\tau J/c$, with $c = D/2$. For the tube,
              $$T = \frac{\pi\tau}{16}D^3(1 - @{k}^4)$$
              The solid shaft has the same form, with $D_s^3$ and no bracket.
          - title: Scale the solid shaft's torque
            text: |
              The stress cancels in the ratio.
              $$\begin{aligned} T &= @{T}(@{sig(m, 4)})^3(@{1 - k^4}) \\ &\approx @{sig(r * T, 3)}\ \text{N}\cdot\text{m} \end{aligned}$$
        takeaway: Moving the same metal farther from the axis raises the torque that it can carry.
  - id: twist-and-power
    title: Twist and Power
    cards:
      - title: The angle of twist
        text: |
          One end of a uniform elastic shaft turns relative to the other by
          $$\phi = \frac{TL}{GJ}$$
          The result is in **radians**, and $G$ is the shear modulus. A solid shaft has $J = \pi D^4/32$.

          With $T = 200000$ N·mm, $L = 1000$ mm, $G = 80000$ MPa and $J = 50000$ mm⁴, the twist is 0.05 rad, or 2.86°. For a stepped shaft, find each segment's twist from its own internal torque, and add them with their signs.
      - title: Power is torque times angular speed
        text: |
          A shaft that turns at $n$ revolutions per minute transmits
          $$P = T\omega \qquad \omega = \frac{2\pi n}{60}$$
          Watts and rad/s give the torque in N·m, so 10 kW at 100 rad/s needs 100 N·m. An ideal gearbox keeps the power, and raises the torque as it lowers the speed.

          For a solid shaft with an allowable stress $\tau$,
          $$D^3 = \frac{16T}{\pi\tau}$$
          If the twist is limited too, check both limits and obey the stricter.
    problems:
      - id: twist-of-a-torsion-bar
        title: The twist of a torsion bar
        skill: 3
        variants:
          - {D: 25, L: 1.2, T: 400, G: 80}
          - {D: 40, L: 1.5, T: 600, G: 26}
          - {D: 30, L: 0.9, T: 350, G: 39}
        let:
          J: pi * D^4 / 32
          p: 1000 * T * L / (G * J)
          q: p * 180 / pi
        prompt: |
          A solid bar of diameter @{D} mm and length @{L} m has $G = @{G}$ GPa. One end is fixed, and a torque of @{T} N·m twists the other end elastically. Through how many degrees does that end turn?
        number:
          answer: q
          significant: 3
          unit: °
          slips:
            - value: p
              why: That is the twist in radians.
            - value: 2 * q
              why: That uses $\pi D^4/64$, which belongs to bending. The polar moment is twice as large.
        verify: 'k = answer * pi / 180 / (1000 * L); near(integrate(f(r) = 1000 * G * k * r * 2 * pi * r^2, 0, D / 2), 1000 * T)'
        steps:
          - title: Find the section's resistance to twisting
            text: |
              For a solid circle, the polar moment is
              $$J = \frac{\pi (@{D})^4}{32} \approx @{sig(J, 4)}\ \text{mm}^4$$
          - title: Find the twist in consistent units
            text: |
              Use N·mm, mm and MPa in $TL/(GJ)$, so that all the units cancel.
              $$\begin{aligned} \phi &= \frac{@{1000 * T}(@{1000 * L})}{@{1000 * G}(@{sig(J, 4)})} \\ &\approx @{sig(p, 4)}\ \text{rad} \end{aligned}$$
          - title: Convert the angle
            text: |
              There are 180 degrees in $\pi$ radians, so the number of degrees is
              $$@{sig(p, 4)} \times \frac{180}{\pi} \approx @{sig(q, 3)}$$
        takeaway: The twist formula gives radians, whatever unit the answer is wanted in.
      - id: motor-shaft-diameter
        title: Sizing a motor's shaft
        skill: 4
        kind: chain
        variants:
          - {P: 30, n: 1450, s: 50}
          - {P: 75, n: 900, s: 60}
          - {P: 11, n: 360, s: 40}
        let:
          w: pi * n / 30
          T: 1000 * P / w
          D: cbrt(16000 * T / (pi * s))
        prompt: |
          A solid shaft must transmit @{P} kW at @{n} rpm in pure torsion. Its allowable shear stress is @{s} MPa. What is the smallest diameter that it can have?
        number:
          answer: D
          significant: 3
          unit: mm
          slips:
            - value: D * cbrt(w / n)
              why: That divides the power by the speed in rpm. The speed must be in radians per second.
            - value: D * cbrt(2 * pi)
              why: That uses revolutions per second as the angular speed, without the $2\pi$ radians in each turn.
            - value: D / 2
              why: That is the radius of the shaft.
        verify: 'c = answer / 2; near(integrate(f(r) = s * r / c * 2 * pi * r * (2 * pi * r / 1000 * n / 60), 0, c), 1000 * P)'
        steps:
          - title: Put the speed in radians per second
            text: |
              Each turn is $2\pi$ radians, and a minute is 60 seconds.
              $$\omega = \frac{2\pi (@{n})}{60} \approx @{sig(w, 4)}\ \text{rad/s}$$
          - title: Find the torque that carries the power
            text: |
              From $P = T\omega$, with the power in watts,
              $$T = \frac{@{1000 * P}}{@{sig(w, 4)}} \approx @{sig(T, 4)}\ \text{N}\cdot\text{m}$$
          - title: Bring the surface to the allowable stress
            text: |
              Solve $\tau = 16T/(\pi D^3)$ for $D$, with the torque in N·mm.
              $$D = \sqrt[3]{\frac{16(@{sig(1000 * T, 4)})}{\pi (@{s})}} \approx @{sig(D, 3)}\ \text{mm}$$
        takeaway: Power does not stress a shaft directly, so turn it into torque first.
      - id: shaft-after-a-gearbox
        title: The shaft on the slow side of a gearbox
        skill: 4
        variants:
          - {D: 20, a: 1800, b: 225}
          - {D: 30, a: 1500, b: 300}
          - {D: 25, a: 1440, b: 120}
        let:
          r: a / b
        prompt: |
          A gearbox with no losses reduces @{a} rpm to @{b} rpm. Its solid input shaft, of diameter @{D} mm, works at exactly the allowable shear stress. What diameter puts the solid output shaft at the same stress? Consider torsion only.
        choice:
          show: '@{sig(it, 3)} mm'
          right: {value: D * cbrt(r)}
          wrong:
            - value: D * sqrt(r)
              why: That makes the area follow the torque. A thicker shaft also has more leverage, so strength goes with the diameter cubed.
            - value: D * r^0.25
              why: That makes $J$ follow the torque, which matches the twist per unit length and not the stress.
            - value: D / cbrt(r)
              why: That lowers the torque along with the speed. At the same power, a slower shaft carries more torque.
        verify: 'pw(d, n) = n * integrate(f(r) = r^3 / (d / 2), 0, d / 2); near(pw(answer, b), pw(D, a))'
        steps:
          - title: Compare the torques on the two sides
            text: |
              Both shafts carry the same power, so the torque rises as the speed falls.
              $$\frac{T_\text{out}}{T_\text{in}} = \frac{@{a}}{@{b}} = @{r}$$
          - title: Hold the stress constant
            text: |
              The surface stress is $16T/(\pi D^3)$, so $D^3$ must grow by the same factor of @{r}.
          - title: Scale the diameter
            text: |
              The diameter itself grows by the cube root.
              $$D = @{D} \times \sqrt[3]{@{r}} \approx @{sig(D * cbrt(r), 3)}\ \text{mm}$$
        takeaway: At a given power and stress, a slower shaft must be thicker, by the cube root of the speed ratio.
      - id: net-twist-of-a-stepped-shaft
        title: The rotation of a stepped shaft's end
        skill: 3
        kind: chain
        variants:
          - {D: 50, d: 30, a: 800, b: 600, TB: 1500, TC: 300}
          - {D: 40, d: 30, a: 800, b: 400, TB: 950, TC: 200}
          - {D: 60, d: 40, a: 700, b: 1000, TB: 2400, TC: 700}
        let:
          J1: pi * D^4 / 32
          J2: pi * d^4 / 32
          p1: (TC - TB) * a / (80 * J1)
          p2: TC * b / (80 * J2)
          q: (p1 + p2) * 180 / pi
        prompt: |
          A solid steel shaft with $G = 80$ GPa is fixed at $A$. Segment $AB$ is @{a} mm long and @{D} mm in diameter, and $BC$ is @{b} mm long and @{d} mm in diameter. The two torques shown act in opposite senses. Through what angle does $C$ turn elastically? Take the sense of the torque at $C$ as positive.
        figures:
          - alt: A stepped shaft runs from a wall at A to a free end C. A torque of @{TB} newton meters acts at the step B, and an opposite torque of @{TC} newton meters acts at C.
            diagram: |
              ground 0,-1.4 0,1.4 left
              rect 0,-0.7 4,0.7 fill
              rect 4,-0.45 8,0.45 fill
              curve 3.7,1.2 4.2,0 3.7,-1.2 arrow red
              curve 7.7,-1.1 8.2,0 7.7,1.1 arrow green
              text 3.9,1.7 "@{TB} N·m"
              text 7.9,1.7 "@{TC} N·m"
              text 0.4,-1.7 "A"
              text 4,-1.7 "B"
              text 8,-1.7 "C"
              height 130
        number:
          answer: q
          decimals: 2
          unit: °
          slips:
            - value: (p2 - p1) * 180 / pi
              why: That adds the sizes of the two twists, but the segments twist in opposite senses.
            - value: (p2 - TB * a / (80 * J1)) * 180 / pi
              why: That twists $AB$ with the torque at $B$ alone. The torque at $C$ also passes through it to the wall.
            - value: p2 * 180 / pi
              why: That is the rotation of $C$ relative to $B$, which has itself turned.
        verify: 'k1 = 80 * pi * D^4 / 32 / a; k2 = 80 * pi * d^4 / 32 / b; u = inv([[k1 + k2, -k2], [-k2, k2]]) * [-TB, TC]; near(answer * pi / 180, u[2])'
        steps:
          - title: Find the signed torque in each segment
            text: |
              From the free end, $BC$ carries @{TC} N·m. Segment $AB$ carries $@{TC} - @{TB} = @{TC - TB}$ N·m.
          - title: Find the two polar moments
            text: |
              Each segment is a solid circle.
              $$\frac{\pi (@{D})^4}{32} \approx @{sig(J1, 4)}\ \text{mm}^4$$
              $$\frac{\pi (@{d})^4}{32} \approx @{sig(J2, 4)}\ \text{mm}^4$$
          - title: Find the twist of each segment
            text: |
              In N·mm, mm and MPa, $TL/(GJ)$ gives radians. For $AB$ and then $BC$,
              $$\frac{@{1000 * (TC - TB)}(@{a})}{80000(@{sig(J1, 4)})} \approx @{fix(p1, 5)}$$
              $$\frac{@{1000 * TC}(@{b})}{80000(@{sig(J2, 4)})} \approx @{fix(p2, 5)}$$
          - title: Add the twists from the wall outward
            text: |
              Their sum is $@{fix(p1 + p2, 5)}$ rad. In degrees, that is
              $$@{fix(p1 + p2, 5)} \times \frac{180}{\pi} \approx @{fix(q, 2)}$$
        takeaway: Twists add along a shaft with the signs of the internal torques.
      - id: power-under-two-limits
        title: Rating a shaft for strength and stiffness
        skill: 4
        kind: chain
        variants:
          - {D: 40, n: 1200, s: 60, q: 1.5}
          - {D: 80, n: 300, s: 50, q: 1.2}
          - {D: 50, n: 900, s: 55, q: 0.75}
        let:
          J: pi * D^4 / 32
          T1: s * J / (D / 2) / 1000
          k: q * pi / 180000
          T2: 80 * J * k
          w: pi * n / 30
          T: min(T1, T2)
        prompt: |
          A solid steel shaft of diameter @{D} mm turns at @{n} rpm. Its shear stress must not exceed @{s} MPa, and it must not twist by more than @{q}° in each meter. With $G = 80$ GPa, what is the most power that it may transmit?
        number:
          answer: T * w / 1000
          significant: 3
          unit: kW
          slips:
            - value: max(T1, T2) * w / 1000
              why: That uses the larger of the two limiting torques, which breaks the other limit.
            - value: T * n / 1000
              why: That multiplies the torque by the speed in rpm instead of in radians per second.
        verify: 'T = 1e6 * answer / (2 * pi * n / 60); u = 16 * T / (pi * D^3); near(max(u / s, u / 80000 / (D / 2) * 1000 * 180 / pi / q), 1)'
        steps:
          - title: Find the torque that the stress limit allows
            text: |
              The polar moment is $J \approx @{sig(J, 4)}$ mm⁴, and $T = \tau J/c$. In N·mm,
              $$\frac{@{s}(@{sig(J, 4)})}{@{D / 2}} \approx @{sig(1000 * T1, 4)}$$
          - title: Find the torque that the twist limit allows
            text: |
              A rate of @{q}° per meter is $@{sig(k, 4)}$ rad/mm. The shaft has $GJ \approx @{sig(80000 * J, 4)}$ N·mm², so in N·mm,
              $$T = GJ\,\frac{\phi}{L} \approx @{sig(1000 * T2, 4)}$$
          - title: Turn the governing torque into power
            text: |
              The @{T1 < T2 ? "stress" : "twist"} limit is the stricter, at @{sig(T, 4)} N·m. The speed is $2\pi (@{n})/60 \approx @{sig(w, 4)}$ rad/s.
              $$@{sig(T, 4)} \times @{sig(w, 4)} \approx @{sig(T * w, 3)}\ \text{W}$$
              That is @{sig(T * w / 1000, 3)} kW.
        takeaway: Convert each limit to a torque, and rate the shaft on the smallest.
  - id: fixed-ends-and-thin-tubes
    title: Fixed Ends and Thin Tubes
    cards:
      - title: A shaft that is fixed at both ends
        text: |
          Equilibrium gives one equation for the two reaction torques. The other is that the twists of all the segments **total zero**, since neither end can turn.

          With one applied torque, both sides turn through the same angle at the load, so they share it in proportion to their stiffnesses, $GJ/L$. On a uniform shaft, 400 N·m applied a quarter of the way along sends 300 N·m to the near wall and 100 N·m to the far one. For several torques, add their separate effects with signs.
      - title: Shear flows around a closed tube
        text: |
          In a thin-walled closed tube of any shape, the **shear flow** $q = \tau t$ is the same all the way around, like water in a loop of channel.
          $$q = \frac{T}{2A_m} \qquad \tau = \frac{T}{2A_m t}$$
          Here $A_m$ is the whole area **enclosed by the wall's centerline**, not the area of metal. The stress is highest where the wall is thinnest. With $A_m = 2000$ mm², a torque of 400 N·m gives 100 N/mm, or 50 MPa in a 2 mm wall.
        figures:
          - alt: The section of a rectangular tube. A dashed centerline runs around the middle of the wall, and the area inside it is shaded.
            diagram: |
              rect 0.25,0.25 6.75,3.75 "A_m" fill dashed orange
              rect 0,0 7,4
              rect 0.5,0.5 6.5,3.5
              height 110
    problems:
      - id: rectangular-tube-stress
        title: Shear stress in a rectangular tube
        skill: 6
        variants:
          - {b: 100, h: 60, t: 4, T: 2}
          - {b: 80, h: 40, t: 3, T: 0.9}
          - {b: 150, h: 100, t: 5, T: 8}
        let:
          A: (b - t) * (h - t)
          s: 1e6 * T / (2 * A * t)
        prompt: |
          A closed rectangular tube measures @{b} mm by @{h} mm on the **outside**, and its wall is @{t} mm thick. By thin-wall theory, what average shear stress does a torque of @{T} kN·m cause in the wall?
        number:
          answer: s
          significant: 3
          unit: MPa
          slips:
            - value: 1e6 * T / (2 * b * h * t)
              why: That uses the outside dimensions. The shear flow acts along the middle of the wall.
            - value: 2 * s
              why: That leaves the 2 out of $T = 2A_m q$.
            - value: 1e6 * T / (2 * (b - 2 * t) * (h - 2 * t) * t)
              why: That uses the area of the opening, which stops half a wall short of the centerline on every side.
        verify: 'Fh = answer * t * (b - t); Fv = answer * t * (h - t); near(Fh * (h - t) + Fv * (b - t), 1e6 * T)'
        steps:
          - title: Find the area inside the wall's centerline
            text: |
              The centerline lies half a wall in from each face, so each dimension loses one thickness.
              $$A_m = @{b - t} \times @{h - t} = @{A}\ \text{mm}^2$$
          - title: Find the shear flow
            text: |
              This is the force on each millimeter of the perimeter.
              $$q = \frac{@{T} \times 10^6}{2(@{A})} \approx @{sig(s * t, 4)}\ \text{N/mm}$$
          - title: Spread the flow through the wall
            text: |
              All four walls have the same thickness, and so the same stress.
              $$\tau = \frac{@{sig(s * t, 4)}}{@{t}} \approx @{sig(s, 3)}\ \text{MPa}$$
        takeaway: The area in the thin-tube formula is the one enclosed by the middle of the wall.
      - id: box-with-two-thicknesses
        title: A box with unequal walls
        skill: 6
        variants:
          - {b: 120, h: 80, t1: 5, t2: 3, s: 60}
          - {b: 150, h: 60, t1: 2, t2: 4, s: 50}
          - {b: 200, h: 100, t1: 8, t2: 5, s: 70}
        let:
          t: min(t1, t2)
          k: 2 * b * h * s / 1e6
        prompt: |
          The wall centerline of a closed box is a rectangle @{b} mm wide and @{h} mm high. The top and bottom walls are @{t1} mm thick, and the side walls are @{t2} mm thick. The average shear stress in any wall is limited to @{s} MPa. What torque can the box carry?
        figures:
          - alt: A box section has top and bottom walls @{t1} mm thick and side walls @{t2} mm thick.
            diagram: |
              rect 0,0 @{b},@{1.5 * t1} fill
              rect 0,@{h - 1.5 * t1} @{b},@{h} fill
              rect 0,@{1.5 * t1} @{1.5 * t2},@{h - 1.5 * t1} fill
              rect @{b - 1.5 * t2},@{1.5 * t1} @{b},@{h - 1.5 * t1} fill
              text @{b / 2},@{h} "@{t1} mm thick" above
              text @{b},@{h / 2} "@{t2} mm thick" right
              height 130
        choice:
          show: '@{sig(it, 3)} kN·m'
          right: {value: k * t}
          wrong:
            - value: k * max(t1, t2)
              why: That brings the thick walls to the limit. The same flow would overstress the thin ones.
            - value: k * (t1 + t2) / 2
              why: That averages the thicknesses, as if every wall could be at the limit at once. It is the flow that they share, not the stress.
            - value: k * t / 2
              why: That counts the couple from only one pair of opposite walls. The other pair supplies just as much.
        verify: 'q = 1e6 * answer / (2 * b * (h / 2) + 2 * h * (b / 2)); near(max(q / t1, q / t2), s)'
        steps:
          - title: Find the wall that reaches the limit first
            text: |
              The flow $\tau t$ is the same in all four walls, so the stress is highest in those that are @{t} mm thick.
          - title: Find the flow that this wall can carry
            text: |
              The thicker walls carry this same flow at a lower stress.
              $$q = @{s} \times @{t} = @{s * t}\ \text{N/mm}$$
          - title: Find the torque of that flow
            text: |
              The centerline encloses @{b * h} mm², and $T = 2A_m q$. In N·mm,
              $$T = 2(@{b * h})(@{s * t}) = @{commas(1e6 * k * t)}$$
              That is @{sig(k * t, 3)} kN·m.
        takeaway: The thinnest wall sets the torsional strength of a closed tube.
      - id: round-tube-pressed-flat-sided
        title: A round tube reshaped as a rectangle
        skill: 6
        kind: chain
        variants:
          - {r: 2, s: 40}
          - {r: 3, s: 30}
          - {r: 4, s: 35}
        let:
          m: (1 + r)^2 / (pi * r)
        prompt: |
          A thin-walled round tube has a shear stress of @{s} MPa under a certain torque. An identical tube is formed into a closed rectangle @{r} times as wide as it is high, with no change in its wall thickness or centerline perimeter. What average shear stress does the same torque cause in it?
        number:
          answer: s * m
          significant: 3
          unit: MPa
          slips:
            - value: s
              why: The area of metal is unchanged, but the stress depends on the area that the wall encloses.
            - value: s / m
              why: That has the ratio upside down. A smaller enclosed area needs a higher stress for the same torque.
            - value: 4 * s / pi
              why: That is the stress for a square, which encloses more than this rectangle does.
        verify: 'h = root(f(z) = 2 * z + 2 * r * z - 2 * pi * 50, 0, 500); near(answer * (r * h) * h + answer * h * (r * h), s * 2 * pi * 50 * 50)'
        steps:
          - title: Decide what the stress depends on
            text: |
              In $\tau = T/(2A_m t)$, only the enclosed area changes. Write both areas in terms of the common perimeter $p$.
          - title: Find the area that each shape encloses
            text: |
              The circle has radius $p/(2\pi)$. The rectangle's perimeter is @{2 + 2 * r} times its height, so its sides are $p/@{2 + 2 * r}$ and $@{r}p/@{2 + 2 * r}$.
              $$A_\text{circle} = \frac{p^2}{4\pi} \qquad A_\text{rect} = \frac{@{r}p^2}{@{(2 + 2 * r)^2}}$$
          - title: Scale the stress
            text: |
              It rises in the ratio of the circle's area to the rectangle's.
              $$@{s} \times \frac{@{(2 + 2 * r)^2}}{4\pi (@{r})} \approx @{sig(s * m, 3)}\ \text{MPa}$$
        takeaway: For a given wall, the shape that encloses the most area is the strongest in torsion, and that is the circle.
      - id: two-torques-between-walls
        title: Two torques on a built-in shaft
        skill: 5
        kind: chain
        variants:
          - {a: 0.4, b: 0.6, c: 1, TB: 900, TC: 500}
          - {a: 0.5, b: 1, c: 0.5, TB: 800, TC: 1200}
          - {a: 0.6, b: 0.6, c: 0.3, TB: 1000, TC: 400}
        let:
          L: a + b + c
          R1: TB * (b + c) / L
          R2: TC * c / L
        prompt: |
          A uniform elastic shaft is fixed at both $A$ and $D$. Torques of @{TB} N·m at $B$ and @{TC} N·m at $C$ act in opposite senses. What is the magnitude of the reaction torque at $A$?
        figures:
          - alt: A, B, C and D lie in order between two walls. AB is @{a} m, BC is @{b} m and CD is @{c} m. The torques at B and C turn opposite ways.
            diagram: |
              point B @{9 * a / L},0 hidden
              point C @{9 * (a + b) / L},0 hidden
              ground 0,-1 0,1 left
              ground 9,-1 9,1 right
              rect 0,-0.4 9,0.4 fill
              curve B+-0.3,-1 B+0.1,0 B+-0.3,1 arrow green
              curve C+-0.3,1 C+0.1,0 C+-0.3,-1 arrow red
              text 0,1.5 "A"
              text B+0,1.5 "B"
              text C+0,1.5 "C"
              text 9,1.5 "D"
              dim 0,-1 B+0,-1 "@{a} m" below
              dim B+0,-1 C+0,-1 "@{b} m" below
              dim C+0,-1 9,-1 "@{c} m" below
              height 150
        number:
          answer: R1 - R2
          significant: 3
          unit: N·m
          slips:
            - value: R1 + R2
              why: That adds the effects of the two torques, although they turn the shaft opposite ways.
            - value: abs(TB - TC) / 2
              why: That gives each wall half of the net torque, which ignores where the torques act.
            - value: abs(TB * a - TC * (a + b)) / L
              why: That is the reaction at $D$. A torque's share at $A$ follows its distance from the other wall.
        verify: 'near(answer, root(f(R) = R * a + (R - TB) * b + (R - TB + TC) * c, 0, 5000))'
        steps:
          - title: Release one end and state the condition on it
            text: |
              Imagine $A$ free, with the shaft held only at $D$. Each torque then twists the length between itself and $D$. The reaction $T_A$ must bring the rotation of $A$ back to zero.
          - title: Write the rotation from each torque
            text: |
              Each is $TL/(GJ)$, and the common $GJ$ cancels. Points $A$, $B$ and $C$ are @{L} m, @{b + c} m and @{c} m from $D$.
              $$T_A(@{L}) = @{TB}(@{b + c}) - @{TC}(@{c})$$
          - title: Solve for the reaction
            text: |
              It acts against the torque at $B$.
              $$T_A = \frac{@{TB * (b + c) - TC * c}}{@{L}} = @{R1 - R2}\ \text{N}\cdot\text{m}$$
        takeaway: On a uniform built-in shaft, each torque sends the larger share of itself to the nearer wall.
      - id: stepped-shaft-between-walls
        title: A stepped shaft that is built in at both ends
        skill: 5
        kind: chain
        variants:
          - {D: 50, d: 30, a: 800, b: 400, T: 1500}
          - {D: 60, d: 40, a: 600, b: 900, T: 3000}
          - {D: 40, d: 30, a: 1000, b: 500, T: 900}
        let:
          r: (D / d)^4 * b / a
          T2: T / (1 + r)
          s: 16000 * T2 / (pi * d^3)
        prompt: |
          A solid elastic shaft of one material is fixed at both ends, $A$ and $C$. Segment $AB$ is @{a} mm long and @{D} mm in diameter, and $BC$ is @{b} mm long and @{d} mm in diameter. A torque of @{T} N·m is applied at the step $B$. Ignoring stress concentrations, what is the largest shear stress in $BC$?
        number:
          answer: s
          significant: 3
          unit: MPa
          slips:
            - value: 16000 * T * a / (a + b) / (pi * d^3)
              why: That shares the torque by the lengths alone. The thick segment is stiffer by the fourth power of the diameter ratio.
            - value: 16000 * (T - T2) / (pi * D^3)
              why: That is the largest stress in $AB$.
            - value: 16000 * T / (1 + (D / d)^2 * b / a) / (pi * d^3)
              why: That shares the torque by area over length, as for an axial load. Torsional stiffness uses $J$.
        verify: 'p = answer * b / (d / 2); near(integrate(f(r) = p / a * 2 * pi * r^3, 0, D / 2) + integrate(g(r) = p / b * 2 * pi * r^3, 0, d / 2), 1000 * T)'
        steps:
          - title: Compare the stiffnesses of the two sides
            text: |
              Both twist through the same angle at $B$, so their torques are in the ratio of $GJ/L$, with $J$ proportional to the diameter to the fourth power.
              $$\frac{T_{AB}}{T_{BC}} = \left(\frac{@{D}}{@{d}}\right)^4 \frac{@{b}}{@{a}} \approx @{sig(r, 4)}$$
          - title: Share the applied torque
            text: |
              The two parts must total @{T} N·m.
              $$T_{BC} = \frac{@{T}}{@{sig(1 + r, 4)}} \approx @{sig(T2, 4)}\ \text{N}\cdot\text{m}$$
          - title: Find the surface stress in the thin segment
            text: |
              Use its own torque, in N·mm, and its own diameter.
              $$\tau = \frac{16(@{sig(1000 * T2, 4)})}{\pi (@{d})^3} \approx @{sig(s, 3)}\ \text{MPa}$$
        takeaway: Between fixed ends, torque flows to the stiffer side, and diameter counts to the fourth power.
