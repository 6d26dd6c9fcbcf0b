skills:
  - Find the work of forces and couples in a small displacement
  - Relate the small displacements of points in a mechanism
  - Find a holding force or couple by virtual work
  - Write the potential energy of weights and springs
  - Find equilibrium positions from potential energy
  - Decide whether an equilibrium is stable, unstable or neutral
lessons:
  - id: small-displacements
    title: Work in Small Displacements
    cards:
      - title: Only motion along a force counts
        text: |
          A **virtual displacement** is a tiny, imagined movement, written with $\delta$. It is so small that the forces do not change during it. A force works through the part of the movement that lies **along** it, and a couple works through a rotation in **radians**.
          $$\delta U = F\,\delta s\cos\alpha \qquad \delta U = M\,\delta\theta$$
          Here $\alpha$ is the angle between the force and the movement. Work is negative when the movement opposes the force or couple.

          If a 50 N weight rises 2 mm while sliding 5 mm sideways, gravity does $-50(0.002) = -0.1$ J.
      - title: A small turn about a pivot
        text: |
          When a rigid part turns through a small angle $\delta\theta$, a point at a distance $r$ from the pivot moves at **right angles** to that radius.
          $$\delta s = r\,\delta\theta$$
          So the points of a level bar move straight up or down, in proportion to their distances from the pivot. If the short end of this lever drops 1 mm, the long end rises 3 mm. Two parts that share a hinge have the same displacement there.
        figures:
          - alt: A level lever has arms of 1 m and 3 m. A dashed line shows it turned slightly, with the short end down and the long end up.
            diagram: |
              beam -2,0 6,0
              pin 0,0
              line -2,-0.4 6,1.2 dashed orange
              dim -2,0 0,0 "1 m" below offset=36
              dim 0,0 6,0 "3 m" below offset=36
      - title: Differentiate the geometry
        text: |
          A mechanism has **one degree of freedom** if one coordinate fixes its whole position. Measure each point from a **fixed** origin, write its position in terms of that coordinate, and differentiate.

          The tip of a link of length $L$, at an angle $\theta$ above the horizontal, is at $x = L\cos\theta$ and $y = L\sin\theta$.
          $$\begin{aligned} \delta x &= -L\sin\theta\,\delta\theta \\ \delta y &= L\cos\theta\,\delta\theta \end{aligned}$$
          The signs take care of themselves. A rigid link also cannot stretch, so its two ends always move equally **along** it.
    problems:
      - id: work-of-four-forces
        title: Four forces on a crate
        skill: 1
        prompt: |
          A crate slides a small distance $\delta s$ **up** a ramp that slopes at $\theta$ to the horizontal. Each force below acts on it. Match each to its work, where $F$ stands for that force's own magnitude.
        match:
          - left: Its weight
            right: $-F\sin\theta\,\delta s$
            why: The weight points down, and the crate rises by $\delta s\sin\theta$.
          - left: A horizontal push toward the ramp
            right: $F\cos\theta\,\delta s$
            why: The crate advances $\delta s\cos\theta$ in the direction of the push.
          - left: Friction from the ramp
            right: $-F\,\delta s$
            why: It points down the ramp, directly against the whole movement.
          - left: The ramp's normal force
            right: Zero
            why: The crate does not move toward or away from the surface.
        steps:
          - title: Split the movement into level and vertical parts
            text: |
              The crate goes $\delta s\cos\theta$ forward and $\delta s\sin\theta$ up.
          - title: Pair the push and the weight with those parts
            text: |
              The push goes with the forward part, so its work is positive. The weight opposes the upward part, so its work is negative.
          - title: Compare the contact forces with the ramp itself
            text: |
              Friction lies along the ramp and opposes all of $\delta s$. The normal force is at 90° to the movement and does no work.
        takeaway: A force's work is its size times the movement along its own direction, with a sign.
      - id: work-on-a-turning-bar
        title: A force and a couple on a bar
        skill: 1
        variants:
          - {F: 200, t: 60, a: 0.8, M: 90, d: 2}
          - {F: 300, t: 40, a: 0.5, M: 180, d: 1.5}
          - {F: 500, t: 50, a: 1.2, M: 250, d: 1}
        let:
          r: d * pi / 180
          N: M - F * a * sind(t)
        prompt: |
          A level bar is pinned at O. It carries a force of @{F} N at its tip and a counterclockwise couple of @{M} N·m. It turns **counterclockwise** by @{d}°. Treating that as a small displacement, what total work do the force and couple do?
        figures:
          - alt: A bar runs @{a} m to the right from pin O. At its tip, @{F} N acts down and to the right, at @{t}° below the bar's line. A counterclockwise couple of @{M} N·m acts on it.
            diagram: |
              point K 6,0 hidden
              beam 0,0 K
              pin 0,0 "O"
              moment 3,0 "@{M} N·m"
              line K K+2.2,0 dashed gray
              arrow K angle=@{-t} length=2.6 "@{F} N" orange
              angle K+2<@{-t} K K+2,0 "@{t}°"
              dim 0,0 K "@{a} m" below offset=40
        number:
          answer: N * r
          decimals: 2
          unit: J
          slips:
            - value: N * d
              why: That leaves the rotation in degrees. Work needs radians.
            - value: (M + F * a * sind(t)) * r
              why: That counts the force's work as positive, but the tip rises while the force pulls down.
            - value: (M - F * a) * r
              why: That uses the whole force. Its part along the bar is at right angles to the tip's movement.
        verify: tip(u) = dot([F * cosd(t), -F * sind(t)], [a * cosd(u), a * sind(u)]) + M * u * pi / 180; near(answer, d * slope(tip, 0), 1e-4)
        steps:
          - title: Describe the movement
            text: |
              The turn is $@{d} \times \pi/180 \approx @{fix(r, 5)}$ radians. The tip moves straight up, by @{a} m times that angle, or @{fix(a * r, 5)} m.
          - title: Find the work of the force
            text: |
              Only its downward part, $@{F}\sin @{t}^\circ \approx @{fix(F * sind(t), 1)}$ N, lies along that movement, and it opposes it.
              $$-@{fix(F * sind(t), 1)}(@{fix(a * r, 5)}) \approx @{fix(-F * a * r * sind(t), 2)}\ \text{J}$$
          - title: Add the work of the couple
            text: |
              It turns the same way as the bar. In joules,
              $$@{M}(@{fix(r, 5)}) - @{fix(F * a * r * sind(t), 2)} \approx @{fix(N * r, 2)}$$
        takeaway: In a small turn about a pivot, the total work is the net moment times the angle in radians.
      - id: sliding-ladder-ends
        title: The two ends of a sliding ladder
        skill: 2
        variants:
          - {L: 5, t: 65, s: 12}
          - {L: 4, t: 55, s: 10}
          - {L: 6, t: 35, s: 8}
        prompt: |
          A @{L} m ladder leans on a vertical wall, at @{t}° to the level floor. Its foot slips @{s} mm away from the wall, and its top stays in contact. Treating this as a small displacement, how far does the ladder's **midpoint** drop?
        choice:
          show: '@{fix(it, 1)} mm'
          right: {value: s / 2 / tand(t)}
          wrong:
            - value: s / tand(t)
              why: That is the drop of the top. The midpoint is always half as high, so it drops half as far.
            - value: s / 2 * tand(t)
              why: That takes the movements to be in the same ratio as the coordinates. Differentiating swaps the sine and cosine.
            - value: s / 2
              why: That is how far the midpoint moves sideways. Its drop matches that only at 45°.
        verify: y(u) = sqrt(L^2 - u^2) / 2; near(answer, -s * slope(y, L * cosd(t)), 1e-4)
        steps:
          - title: Write both positions in terms of one angle
            text: |
              Measure from the corner, which is fixed. The foot is at $x = L\cos\theta$, and the midpoint's height is $y = \tfrac12L\sin\theta$.
          - title: Differentiate each one
            text: |
              Both changes come from the same small turn.
              $$\begin{aligned} \delta x &= -L\sin\theta\,\delta\theta \\ \delta y &= \tfrac12L\cos\theta\,\delta\theta \end{aligned}$$
          - title: Divide to remove the turn
            text: |
              The length cancels too, and the minus sign means a drop.
              $$\delta y = -\frac{@{s}}{2\tan @{t}^\circ} \approx @{fix(-s / 2 / tand(t), 1)}\ \text{mm}$$
        takeaway: Write two positions in terms of one coordinate, and the ratio of their derivatives links their movements.
      - id: displacement-across-a-hinge
        title: A movement passed through a hinge
        skill: 2
        kind: chain
        variants:
          - {a: 4, b: 2, c: 3, d: 2, s: 6}
          - {a: 3, b: 2, c: 4, d: 2, s: 9}
          - {a: 5, b: 2, c: 2, d: 3, s: 4}
        let:
          C: s * (a + b) / a
        prompt: |
          Two rigid, level beams are hinged together at C. They rest on a pin at A and a roller at D, and stay in contact with both. A jack raises point B by @{s} mm. What is the vertical displacement of the tip **E**? Take upward as positive.
        figures:
          - alt: From left to right are pin A, point B, hinge C, roller D and tip E. The gaps are @{a} m, @{b} m, @{c} m and @{d} m.
            diagram: |
              beam 0,0 @{a + b + c + d},0
              pin 0,0 "A"
              roller @{a + b + c},0 "D"
              point @{a},0 "B" above
              point @{a + b},0 "C" open above
              point @{a + b + c + d},0 "E" above
              arrow @{a},-1.2 @{a},-0.15 orange
              dim 0,0 @{a},0 "@{a} m" below offset=44
              dim @{a},0 @{a + b},0 "@{b} m" below offset=44
              dim @{a + b},0 @{a + b + c},0 "@{c} m" below offset=44
              dim @{a + b + c},0 @{a + b + c + d},0 "@{d} m" below offset=44
        number:
          answer: -C * d / c
          decimals: 1
          unit: mm
          slips:
            - value: C * d / c
              why: That has E rising with C, but they are on opposite sides of the roller.
            - value: -s * d / c
              why: That raises the hinge by only @{s} mm. It is farther from A than the jack is.
            - value: s * (a + b + c + d) / a
              why: That turns everything about A as one piece, which would lift the beam off D.
        verify: tilt = answer / d; hinge = -c * tilt; near(hinge / (a + b), s / a)
        steps:
          - title: Find the point that each beam turns about
            text: |
              The left beam turns about the pin A. The right one cannot rise or fall at D, so it turns about that point.
          - title: Follow the left beam out to the hinge
            text: |
              Displacements grow in proportion to the distance from A.
              $$\delta_C = @{s} \times \frac{@{a + b}}{@{a}} = @{C}\ \text{mm}$$
          - title: Carry that across the roller
            text: |
              The right beam shares that rise at C, and acts as a seesaw.
              $$\delta_E = -@{C} \times \frac{@{d}}{@{c}} = @{-C * d / c}\ \text{mm}$$
        takeaway: Each rigid part turns about its own pivot, and a hinge hands the displacement from one to the next.
      - id: piston-for-a-small-turn
        title: A piston and its crank
        skill: 2
        kind: chain
        variants:
          - {r: 100, L: 250, t: 50}
          - {r: 120, L: 300, t: 35}
          - {r: 150, L: 300, t: 120}
        let:
          f: asind(r * sind(t) / L)
          s: 0.02 * r
          D: s * sind(t + f) / cosd(f)
        prompt: |
          A crank OA is @{r} mm long, and a rod AB of length @{L} mm joins it to a piston that slides along a line through O. The crank is at @{t}° to that line, and turns a further 0.02 rad. Treating this as a small displacement, how far does the piston move?
        figures:
          - alt: Crank OA rises from O at @{t}° to the line OB. Rod AB slopes down to a piston at B on that line.
            diagram: |
              point A @{r / 50}<@{t} above
              point K @{(r * cosd(t) + L * cosd(f)) / 50},0 hidden
              line 0,0 K dashed gray
              block K 1.2 0.8
              ground K+-1.2,-0.4 K+1.2,-0.4
              line 0,0 A K blue thick
              pin 0,0 "O"
              text K+0.2,0.9 "B"
              angle K 0,0 A "@{t}°"
        number:
          answer: D
          decimals: 2
          unit: mm
          tolerance: 0.03
          slips:
            - value: s * sind(t)
              why: That is the horizontal movement of A. The rod also changes its slope, so B moves by a different amount.
            - value: s
              why: That is the distance that A moves around its circle.
        verify: p(u) = r * cos(u) + sqrt(L^2 - (r * sin(u))^2); near(answer, -0.02 * slope(p, t * pi / 180), 1e-4)
        steps:
          - title: Find the slope of the rod
            text: |
              The crank and the rod reach the same height at A.
              $$\sin\phi = \frac{@{r}\sin @{t}^\circ}{@{L}} \approx @{fix(sind(f), 4)}$$
              So the rod is at @{fix(f, 2)}° to the line OB.
          - title: Find how the crank pin moves
            text: |
              A travels $@{r}(0.02) = @{s}$ mm at right angles to the crank. That is $@{s}\sin @{t}^\circ \approx @{fix(s * sind(t), 3)}$ mm to the left, and $@{s}\cos @{t}^\circ \approx @{fix(s * cosd(t), 3)}$ mm upward.
          - title: Keep the rod's length fixed
            text: |
              Both ends must move equally along the rod, from B toward A. If the piston moves $\delta$ to the left,
              $$\delta\cos\phi = @{fix(s * sind(t), 3)}\cos\phi @{signed(fix(s * cosd(t), 3))}\sin\phi$$
          - title: Solve for the piston's movement
            text: |
              Divide through by $\cos\phi$. In millimeters,
              $$@{fix(s * sind(t), 3)} @{signed(fix(s * cosd(t), 3))}\tan @{fix(f, 2)}^\circ \approx @{fix(D, 2)}$$
        takeaway: The two ends of a rigid link have equal displacements along the link.
  - id: work-and-potential-energy
    title: Virtual Work and Potential Energy
    cards:
      - title: The principle of virtual work
        text: |
          A frictionless mechanism is in equilibrium when the applied forces and couples do **zero total work** in any small movement that its supports allow.
          $$\delta U = 0$$
          Fixed pins, smooth guides and the forces between connected parts do no net work, so you need not take the mechanism apart.

          Suppose that a handle moves 12 mm for each 2 mm that a 900 N load rises. Whatever is inside, $12P - 900(2) = 0$, so the holding force is 150 N. For a linkage, get each movement by differentiating a coordinate.
      - title: Stored work
        text: |
          The work of weights and springs depends only on position, so it can be kept as **potential energy** $V$.
          $$V = Wy + \tfrac12ks^2$$
          Here $y$ is the height of the **center of gravity** above any fixed level, and is negative below it. The stretch $s$ is always measured from the spring's **unstretched** length. A torsion spring that is twisted by $\theta$ radians stores $\tfrac12k\theta^2$.

          A 40 N block that has dropped 0.1 m, stretching a relaxed 600 N/m spring, has $V = -4 + 3 = -1$ J.
        figures:
          - alt: A relaxed spring hangs beside one that a block has stretched by s.
            diagram: |
              ground -1,0 4,0 above
              spring 0,0 0,-2
              spring 3,0 3,-3.2
              block 3,-3.7 1.4 1 "W"
              line -0.6,-2 4.4,-2 dashed gray
              dim 4.2,-3.2 4.2,-2 "s" right
              height 130
    problems:
      - id: toggle-press
        title: The force from a toggle
        skill: 3
        variants:
          - {P: 200, t: 20}
          - {P: 350, t: 25}
          - {P: 120, t: 15}
        let:
          F: P / (2 * tand(t))
        prompt: |
          Two light links of equal length are pinned at A, B and C, and each is at @{t}° to the horizontal. A force of @{P} N pushes straight down on B. What horizontal force $F$ holds the slider at C still? Ignore friction.
        figures:
          - alt: Links AB and BC form a shallow peak between a fixed pin A and a slider C at the same level. A force of @{P} N pushes down on B, and F pushes C toward A.
            diagram: |
              point B 4<@{t} below
              point K @{8 * cosd(t)},0 hidden
              line 0,0 3,0 dashed gray
              block K 1 0.7
              ground K+-1.2,-0.35 K+1.2,-0.35
              line 0,0 B K blue thick
              pin 0,0 "A"
              text K+0,0.9 "C"
              angle 3,0 0,0 B
              text 1.7,-0.45 "@{t}°" orange
              arrow B+0,1.8 B+0,0.1 "@{P} N" orange tail
              arrow K+2,0 K+0.5,0 "F" green mid above
        number:
          answer: F
          decimals: 0
          unit: N
          slips:
            - value: 2 * F
              why: That moves the slider only as far as B moves sideways. Both links flatten, so it moves twice as far.
            - value: P / 2 * tand(t)
              why: That swaps the sine and cosine. A flatter toggle should give more force, not less.
            - value: P / (2 * sind(t))
              why: That is the compression along each link. The force $F$ balances only its horizontal part.
        verify: link = answer / cosd(t); near(2 * link * sind(t), P)
        steps:
          - title: Locate the points where working forces act
            text: |
              Measure from A, with links of length $L$. Then $y_B = L\sin\theta$ and $x_C = 2L\cos\theta$, so
              $$\begin{aligned} \delta y_B &= L\cos\theta\,\delta\theta \\ \delta x_C &= -2L\sin\theta\,\delta\theta \end{aligned}$$
          - title: Set the total work to zero
            text: |
              Both forces point against their coordinates, so $-P\,\delta y_B - F\,\delta x_C = 0$. Canceling $L\,\delta\theta$ leaves
              $$-P\cos\theta + 2F\sin\theta = 0$$
          - title: Solve at the given angle
            text: |
              The force grows quickly as the links flatten.
              $$F = \frac{@{P}}{2\tan @{t}^\circ} \approx @{fix(F, 0)}\ \text{N}$$
        takeaway: In a frictionless mechanism, the point that moves less exerts the greater force.
      - id: energy-of-a-sprung-bar
        title: The energy of a bar on a spring
        skill: 4
        prompt: |
          A uniform bar of weight $W$ and length $L$ is pinned at O. A spring of stiffness $k$ holds its tip, and is guided so that it stays vertical. The spring is unstretched when the bar is level. Taking $V = 0$ there, what is the potential energy when the bar is at $\theta$ **below** the horizontal?
        figures:
          - alt: A bar slopes down to the right from pin O, at θ below a dashed level line. A vertical spring runs up from its tip.
            diagram: |
              point K 5<-34 hidden
              line 0,0 6.5,0 dashed gray
              beam 0,0 K
              pin 0,0 "O" left
              spring K K+0,3.8 "k"
              roller K+0,3.8 above
              angle K 0,0 4,0 "θ"
              height 160
        choice:
          right: $\tfrac12kL^2\sin^2\theta - \tfrac12WL\sin\theta$
          wrong:
            - text: $\tfrac12kL^2\sin^2\theta + \tfrac12WL\sin\theta$
              why: That has the weight gaining energy, but its center moves down from the reference level.
            - text: $\tfrac12kL^2\sin^2\theta - WL\sin\theta$
              why: That lowers the weight as far as the tip. It acts at the middle of the bar.
            - text: $\tfrac12kL^2\cos^2\theta - \tfrac12WL\cos\theta$
              why: With $\theta$ measured from the horizontal, the cosine gives sideways distances and not drops.
        steps:
          - title: Find how far the spring is stretched
            text: |
              The tip has dropped $L\sin\theta$ from the level at which the spring was relaxed. The spring stores
              $$V_e = \tfrac12k(L\sin\theta)^2$$
          - title: Find the height of the center of gravity
            text: |
              It is halfway along the bar, so it has dropped half as far. Below the reference level, its energy is negative.
              $$V_g = -W \cdot \tfrac12L\sin\theta$$
          - title: Add the parts and test the sum
            text: |
              Both terms vanish at $\theta = 0$, as required. For a small $\theta$, the sum is negative, which agrees with the bar sagging when it is released.
        takeaway: A weight's energy follows the height of its center, and a spring's follows the square of its stretch.
      - id: parallel-link-platform
        title: A platform on parallel links
        skill: 3
        kind: chain
        variants:
          - {W: 600, w: 80, L: 0.8, t: 50, d: 0.5}
          - {W: 900, w: 120, L: 1.2, t: 60, d: 0.4}
          - {W: 400, w: 100, L: 0.6, t: 40, d: 0.3}
        let:
          M: (W + w) * L * cosd(t)
        prompt: |
          Two equal, parallel links keep a platform level. Each is uniform, is @{L} m long and weighs @{w} N. The platform and its load weigh @{W} N, acting @{d} m to the right of pin B. What couple $M$ on link AB holds the links at @{t}°? Ignore friction.
        figures:
          - alt: Two parallel links rise to the right at @{t}° from floor pins, and carry a level platform. A counterclockwise couple M acts on the left link AB. The load acts on the platform to the right of B.
            diagram: |
              point B 4<@{t} above-left
              point K 4.5,0 hidden
              line 0,0 B blue thick
              line K K+4<@{t} blue thick
              beam B B+4.5,0
              pin 0,0 "A"
              pin 4.5,0
              point B+4.5,0
              line K K+2.2,0 dashed gray
              angle K+2,0 K K+2<@{t} "@{t}°"
              moment 2<@{t} "M"
              arrow B+@{4 * d / L},1.6 B+@{4 * d / L},0.1 "@{W} N" orange tail
        number:
          answer: M
          decimals: 0
          unit: N·m
          slips:
            - value: M + W * d
              why: That takes the load's moment about A. The platform does not turn, so the load rises only as much as B does.
            - value: W * L * cosd(t)
              why: That leaves out the links, whose centers rise too.
            - value: (W + 2 * w) * L * cosd(t)
              why: That raises the links' weights as far as the platform. Their centers rise half as far.
        verify: 'far = W * d / 1.5; H = (far + w / 2) / tand(t); near(answer, (W - far + w / 2) * L * cosd(t) + H * L * sind(t))'
        steps:
          - title: Find how each weight moves in a small turn
            text: |
              The platform stays level, so every point of it rises as B does, by $L\cos\theta\,\delta\theta$. The load's position does not matter. Each link's center rises half as far.
          - title: Balance the couple's work against the lifting
            text: |
              Two links that rise half as far count as one link's weight $w$ on the platform.
              $$M\,\delta\theta = (W + w)L\cos\theta\,\delta\theta$$
          - title: Cancel the turn and substitute
            text: |
              None of the four pin forces was needed. In N·m,
              $$M = (@{W + w})(@{L})\cos @{t}^\circ \approx @{fix(M, 0)}$$
        takeaway: On a part that moves without turning, a load does the same work wherever it is placed.
      - id: energy-change-on-a-ramp
        title: A cart drawn down a ramp
        skill: 4
        kind: chain
        variants:
          - {W: 200, t: 30, k: 800, p: 0.1, s: 0.3}
          - {W: 500, t: 35, k: 600, p: 0.2, s: 0.2}
          - {W: 150, t: 25, k: 1000, p: 0.05, s: 0.25}
        let:
          E: k / 2 * ((p + s)^2 - p^2)
          G: W * s * sind(t)
        prompt: |
          A @{W} N cart on a @{t}° ramp is tied to the top by a spring of stiffness @{k} N/m, parallel to the ramp. The spring is **already** stretched by @{p} m. The cart is moved @{s} m farther down the ramp. What is the change in the total potential energy?
        number:
          answer: E - G
          decimals: 1
          unit: J
          slips:
            - value: k / 2 * s^2 - G
              why: That squares the change in stretch. The spring's energy changes by the difference of the two squares.
            - value: E - W * s
              why: That takes the distance along the ramp as the loss of height.
            - value: E + G
              why: That has the cart gaining gravitational energy on its way down.
        verify: near(answer, integrate(f(u) = k * (p + u) - W * sind(t), 0, s))
        steps:
          - title: Compare the spring's energy before and after
            text: |
              Its stretch grows from @{p} m to @{p + s} m, and half of its stiffness is @{k / 2} N/m. In joules,
              $$@{k / 2}(@{p + s}^2 - @{p}^2) = @{E}$$
          - title: Find the change in the weight's energy
            text: |
              Only the vertical part of the movement counts, and it is a loss.
              $$-@{W}(@{s})\sin @{t}^\circ \approx @{fix(-G, 2)}\ \text{J}$$
          - title: Combine the two changes
            text: |
              The spring gains @{E > G ? "more" : "less"} than the weight gives up.
              $$@{E} - @{fix(G, 2)} \approx @{fix(E - G, 1)}\ \text{J}$$
        takeaway: A spring that is already stretched gains more energy from a given extra stretch than a relaxed one does.
      - id: screw-driven-scissor-lift
        title: The screw of a scissor lift
        skill: 3
        kind: chain
        variants:
          - {W: 3000, t: 25, l: 6}
          - {W: 5000, t: 35, l: 8}
          - {W: 2000, t: 20, l: 5}
        let:
          n: 2 / tand(t)
          M: W * n * l / 1000 / (2 * pi)
          X: 4 * cosd(t)
          Y: 4 * sind(t)
        prompt: |
          A light lift has **two** stages of equal links, pinned at their ends and midpoints. A level screw draws foot B toward the fixed pin A, by @{l} mm in each turn. With the links at @{t}° to the horizontal, what torque on the screw holds a @{W} N load? Ignore all friction.
        figures:
          - alt: Two X-shaped stages are stacked under a loaded platform. The lower stage stands on a pin A and a roller B, which are joined by a level screw.
            diagram: |
              line 0,0 @{X},@{Y} 0,@{2 * Y} blue thick
              line @{X},0 0,@{Y} @{X},@{2 * Y} blue thick
              line 0,0 @{X},0 "Screw" below green dashed
              point @{X / 2},@{Y / 2}
              point 0,@{Y}
              point @{X},@{Y}
              point @{X / 2},@{1.5 * Y}
              circle @{X},@{2 * Y} 0.12
              point 0,@{2 * Y}
              beam -0.4,@{2 * Y + 0.2} @{X + 0.6},@{2 * Y + 0.2}
              pin 0,0 "A"
              roller @{X},0 "B"
              arrow @{X / 2},@{2 * Y + 1.4} @{X / 2},@{2 * Y + 0.3} "@{W} N" orange mid right
        number:
          answer: M
          decimals: 1
          unit: N·m
          slips:
            - value: M / 2
              why: That raises the platform by the growth of one stage. Both stages open together.
            - value: 2 * pi * M
              why: That counts a turn as one radian. The torque works through $2\pi$ radians in each turn.
            - value: M * tand(t)^2
              why: That multiplies by the tangent. With flat links, a small pull at the feet gives a large rise.
        verify: rise(u) = 2 * sqrt(1 - (cosd(t) - l / 1000 * u / (2 * pi))^2); near(answer, W * slope(rise, 0), 1e-4)
        steps:
          - title: Write the height and the base in terms of the angle
            text: |
              With links of length $L$, the base is $x = L\cos\theta$ and the height of two stages is $y = 2L\sin\theta$.
              $$\begin{aligned} \delta x &= -L\sin\theta\,\delta\theta \\ \delta y &= 2L\cos\theta\,\delta\theta \end{aligned}$$
          - title: Compare the rise with the closing of the feet
            text: |
              Dividing removes $L\,\delta\theta$. For each unit that the feet close, the platform rises
              $$\frac{2}{\tan @{t}^\circ} \approx @{fix(n, 3)}$$
          - title: Equate the work for a small turn of the screw
            text: |
              A turn of $\delta\phi$ radians closes the feet by $@{l / 1000}\,\delta\phi/(2\pi)$ meters. The torque does the work $M\,\delta\phi$, so in N·m,
              $$M = \frac{@{W}(@{fix(n, 3)})(@{l / 1000})}{2\pi} \approx @{fix(M, 1)}$$
        takeaway: Multiply the displacement ratios of the stages of a machine to link its input directly to its output.
  - id: equilibrium-and-stability
    title: Equilibrium and Stability
    cards:
      - title: Equilibrium is a level spot in the energy
        text: |
          If only weights and springs do work, zero virtual work means that the potential energy has zero slope. With one coordinate $q$, which may be a distance or an angle,
          $$\frac{dV}{dq} = 0$$
          A 40 N block on a 200 N/m spring has $V = 100s^2 - 40s$. The slope $200s - 40$ vanishes at a stretch of 0.2 m.

          There may be several solutions. **Factor** the derivative, since dividing by a term such as $\sin\theta$ would lose one.
      - title: Valleys are stable
        text: |
          A disturbed system is pushed toward lower energy. So an equilibrium is **stable** at a minimum of $V$, where $V'' > 0$. It is **unstable** at a maximum, where $V'' < 0$. It is **neutral** if $V$ is constant nearby.

          If $V''$ is zero, look at the higher terms. The position is stable only if $V$ rises on **both** sides.

          The load or stiffness at which $V''$ changes sign is **critical**. To find it near $\theta = 0$, use $\sin\theta \approx \theta$ and $\cos\theta \approx 1 - \theta^2/2$.
        figures:
          - alt: A ball in a valley is stable, a ball on a hilltop is unstable, and a ball on level ground is neutral.
            diagram: |
              curve 0,1.2 1.4,0 2.8,1.2 blue
              curve 3.8,0 5.2,1 6.6,0 blue
              line 7.6,0.3 10.2,0.3 blue
              circle 1.4,0.3 0.28 fill orange
              circle 5.2,1.3 0.28 fill orange
              circle 8.9,0.6 0.28 fill orange
              text 1.4,-0.7 "Stable"
              text 5.2,-0.7 "Unstable"
              text 8.9,-0.7 "Neutral"
    problems:
      - id: four-energy-functions
        title: Four energy functions
        skill: 6
        prompt: |
          Each function gives a system's potential energy in terms of its one coordinate $q$. Match each to the state of that system at $q = 0$.
        match:
          - left: $V = 3q^4 - 2$
            right: Stable equilibrium
            why: Its second derivative is zero there, but the fourth power rises on both sides.
          - left: $V = q^2 + 4\cos q$
            right: Unstable equilibrium
            why: The cosine curves down more strongly than the square curves up, so this is a maximum.
          - left: $V = 2\sin^2 q + \cos 2q$
            right: Neutral equilibrium
            why: Since $\cos 2q = 1 - 2\sin^2 q$, the energy is the same at every position.
          - left: $V = q^2 + \sin q$
            right: Not in equilibrium
            why: The energy is zero there, but its slope is not.
        steps:
          - title: Test the slope of each function
            text: |
              The derivative of $q^2 + \sin q$ is $2q + \cos q$, which is 1 at the origin. The other three have zero slope there.
          - title: Test the curvature of the rest
            text: |
              For $q^2 + 4\cos q$, the second derivative at the origin is $2 - 4 = -2$, so it is unstable. For the other two, it is zero, which settles nothing.
          - title: Look directly at the undecided functions
            text: |
              The term $3q^4$ is positive on both sides, which makes a true minimum. The other function simplifies to the constant 1.
        takeaway: A zero second derivative does not prove that an equilibrium is neutral.
      - id: stable-position-of-a-latch
        title: Where a latch comes to rest
        skill: 5
        variants:
          - {c: [2, -21, 60, 0], p: 2, q: 5}
          - {c: [-1, 15, -63, 0], p: 7, q: 3}
          - {c: [1, -12, 36, 0], p: 2, q: 6}
        let:
          d: '[3 * c[1], 2 * c[2], c[3]]'
        prompt: |
          The potential energy of a sliding latch, in millijoules, depends on its position $x$ in millimeters.
          $$V = @{poly(c)}$$
          At what position is it in **stable** equilibrium?
        number:
          answer: q
          unit: mm
          slips:
            - value: p
              why: That is an equilibrium, but the energy has a maximum there, so the latch would snap away from it.
            - value: (p + q) / 2
              why: That sets the second derivative to zero. Equilibrium needs the first derivative to vanish.
        verify: V(u) = c[1] * u^3 + c[2] * u^2 + c[3] * u; V(answer) < V(answer + 0.001) and V(answer) < V(answer - 0.001)
        steps:
          - title: Find the slope of the energy
            text: |
              Differentiate term by term.
              $$V' = @{poly(d)}$$
          - title: Find where the slope vanishes
            text: |
              It factors, which shows two equilibrium positions.
              $$@{d[1]}@{factor(min(p, q))}@{factor(max(p, q))} = 0$$
          - title: Test the curvature at each
            text: |
              The second derivative is $@{poly([6 * c[1], 2 * c[2]])}$. It is $@{6 * c[1] * p + 2 * c[2]}$ at @{p} mm, and $@{6 * c[1] * q + 2 * c[2]}$ at @{q} mm. The positive value marks the stable position.
        takeaway: The first derivative of the energy finds the equilibria, and the second sorts them.
      - id: leaning-bar-with-a-spring
        title: A leaning bar held by a spring
        skill: 5
        kind: chain
        variants:
          - {W: 240, L: 1.5, k: 100}
          - {W: 300, L: 2, k: 125}
          - {W: 180, L: 1, k: 300}
        let:
          c: W / (2 * k * L)
          t: acosd(c)
          A: k * L^2
          B: W * L / 2
        prompt: |
          The ends of a uniform @{W} N bar, @{L} m long, slide in smooth vertical and horizontal tracks. A spring of stiffness @{k} N/m holds its foot, and is unstretched when the bar is vertical. At what **tilted** angle $\theta$ from the vertical is the bar in equilibrium, and of what kind?
        figures:
          - alt: A bar leans on a wall at θ to the vertical. A level spring joins its foot to the wall.
            diagram: |
              ground 0,-0.4 5,-0.4
              ground 0,-0.4 0,4.4 left
              beam 0,3.7 3.4,0
              spring 0,0 3.4,0 "k"
              circle 3.4,0 0.36
              angle 0,0 0,3.7 3.4,0 "θ"
              height 160
        choice:
          show: '@{fix(it[1], 1)}°, @{it[2] > 0 ? "stable" : "unstable"}'
          right: {value: '[t, -1]'}
          wrong:
            - value: '[t, 1]'
              why: A spring does not guarantee stability. The energy has a maximum at this angle.
            - value: '[90 - t, -1]'
              why: That is the bar's angle to the floor, not to the vertical.
            - value: '[90 - t, 1]'
              why: That gives the angle to the floor, and takes a maximum of the energy for a minimum.
        verify: 'tip(u) = W * L / 2 * sind(u) - k * L * sind(u) * L * cosd(u); abs(tip(answer[1])) < 1e-6 and answer[2] * tip(answer[1] + 1) < 0'
        steps:
          - title: Write the potential energy in terms of the tilt
            text: |
              The spring stretches by $L\sin\theta$, and the bar's center is at the height $\tfrac12L\cos\theta$. With $\tfrac12kL^2$ and $\tfrac12WL$ in joules,
              $$V = @{A / 2}\sin^2\theta + @{B}\cos\theta$$
          - title: Set its slope to zero
            text: |
              The factor $\sin\theta$ gives the upright position.
              $$V' = \sin\theta\,(@{A}\cos\theta - @{B})$$
              The other factor gives $\cos\theta = @{c}$, so the tilt is @{fix(t, 1)}°.
          - title: Find the curvature at that tilt
            text: |
              The factor in parentheses is zero there, so the product rule leaves one term.
              $$V'' = -@{A}\sin^2\theta$$
              It is negative, so this equilibrium is unstable.
        takeaway: Finding an equilibrium does not show that a system will stay there, so always test the curvature.
      - id: springs-that-keep-a-post-up
        title: Springs that keep a post upright
        skill: 6
        kind: chain
        variants:
          - {P: 600, W: 200, L: 2, a: 0.8}
          - {P: 900, W: 300, L: 3, a: 1.5}
          - {P: 400, W: 160, L: 1.5, a: 0.6}
        let:
          G: P * L + W * L / 2
          k: G / (2 * a^2)
        prompt: |
          A uniform @{W} N post is @{L} m tall, is pinned at its base, and carries a @{P} N lamp at its top. Two equal, level springs are attached @{a} m up. Both are unstretched when it is upright, and can push or pull. What stiffness must **each** exceed for the upright position to be stable?
        figures:
          - alt: A post stands on a pin, with a lamp on top. At a height of @{a} m, one spring joins it to a wall on each side.
            diagram: |
              beam 0,0 0,5
              pin 0,0
              circle 0,5.4 0.4 fill orange
              spring -3,@{5 * a / L} 0,@{5 * a / L} "k"
              spring 0,@{5 * a / L} 3,@{5 * a / L} "k"
              ground -3,@{5 * a / L - 0.8} -3,@{5 * a / L + 0.8} left
              ground 3,@{5 * a / L - 0.8} 3,@{5 * a / L + 0.8} right
              height 180
        number:
          answer: k
          decimals: 0
          unit: N/m
          slips:
            - value: 2 * k
              why: That counts one spring. The compressed one stores as much energy as the stretched one.
            - value: (P + W) * L / (2 * a^2)
              why: That puts the post's own weight at the top. It acts at half of the height.
            - value: G / (2 * a)
              why: That uses the springs' height once. It sets both their stretch and their lever arm, so it is squared.
        verify: u = 0.0001; near(2 * answer * a * sin(u) * a * cos(u), P * L * sin(u) + integrate(f(s) = W / L * s * sin(u), 0, L), 1e-5)
        steps:
          - title: Find the energy that the weights lose in a small tilt
            text: |
              A point at the height $h$ drops by $h(1 - \cos\theta)$, or about $\tfrac12h\theta^2$. The weights times their heights, in N·m, total
              $$@{P}(@{L}) + @{W}(@{L / 2}) = @{G}$$
          - title: Add the energy that the springs gain
            text: |
              Each changes length by about $@{a}\theta$, and stores $\tfrac12k(@{a}\theta)^2$. Measured from upright,
              $$V \approx \tfrac12(@{2 * a^2}k - @{G})\,\theta^2$$
          - title: Make upright a minimum
            text: |
              The coefficient of $\theta^2$ must be positive, so $k$ must exceed
              $$\frac{@{G}}{@{2 * a^2}} \approx @{fix(k, 0)}\ \text{N/m}$$
        takeaway: An upright position is stable if a small tilt stores more energy in the springs than the weights release.
      - id: tallest-self-righting-toy
        title: The tallest toy that rights itself
        skill: 6
        kind: chain
        variants:
          - {r: 30, n: 4}
          - {r: 40, n: 3}
          - {r: 25, n: 12}
        let:
          h: r * sqrt(n / 2)
        prompt: |
          A toy is a solid hemisphere of radius @{r} mm, topped by a solid cylinder of the same radius. The hemisphere is @{n} times as dense as the cylinder. It rocks on a level table without slipping. Below what cylinder height $h$ is it stable when upright? A hemisphere has the volume $\tfrac23\pi r^3$, and its centroid is $\tfrac38r$ from its flat face.
        figures:
          - alt: A hemisphere rests on its curved side, with O at the center of its flat face. A cylinder of height h stands on that face.
            diagram: |
              ground -3,-2 3,-2
              sector 0,0 2 180..360 fill orange
              rect -2,0 2,2.6 fill blue
              point 0,0 "O" above
              dim 2,0 2,2.6 "h" right
              height 150
        number:
          answer: h
          decimals: 1
          unit: mm
          slips:
            - value: 2 * n * r / 3
              why: That makes the two weights equal. It is their moments about O that must be equal.
            - value: r * sqrt(n) / 2
              why: That puts the cylinder's weight at its top. It acts at half of its height.
            - value: r / sqrt(2)
              why: That gives both parts the same density.
        verify: near(integrate(f(z) = n * pi * (r^2 - z^2) * z, 0, r), integrate(g(z) = pi * r^2 * z, 0, answer))
        steps:
          - title: Find the point whose height does not change
            text: |
              As the toy rocks, the sphere's center O stays one radius above the table. If the center of gravity is a distance $d$ **below** O when upright,
              $$V = W(r - d\cos\theta)$$
          - title: Turn stability into a condition on the center of gravity
            text: |
              At $\theta = 0$, the second derivative is $Wd$. It is positive only while the center of gravity is below O, so the limit has it exactly at O.
          - title: Balance the two parts about that point
            text: |
              Multiply each relative density by the volume and by the centroid's distance from O.
              $$@{n} \cdot \tfrac23\pi r^3 \cdot \tfrac38r = \pi r^2h \cdot \tfrac12h$$
          - title: Solve for the cylinder's height
            text: |
              Canceling $\pi r^2$ and doubling leaves $h^2 = @{n / 2}r^2$.
              $$h = @{r}\sqrt{@{n / 2}} \approx @{fix(h, 1)}\ \text{mm}$$
        takeaway: A body that rocks on a level surface is stable if its center of gravity is below its base's center of curvature.
