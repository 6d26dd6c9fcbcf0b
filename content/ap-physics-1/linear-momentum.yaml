skills:
  - Find a system's momentum and the motion of its center of mass
  - Find impulse from a force-time graph
  - Relate force and time to a change in momentum
  - Conserve momentum in collisions and explosions along a line
  - Conserve each component of momentum in two dimensions
  - Tell elastic from inelastic collisions by their kinetic energy
lessons:
  - id: impulse
    title: Impulse and Momentum
    cards:
      - title: Force changes momentum over time
        text: |
          Momentum, $p = mv$, is a vector, so along a line it has a sign. The net force is the rate at which it changes, which is the **slope** of a momentum-time graph.
          $$F_\text{net} = \frac{\Delta p}{\Delta t}$$
          A 2 kg ball that goes from $+3$ m/s to $-1$ m/s has $\Delta p = 2(-1 - 3) = -8$ kg·m/s. For a stream of objects, add the changes that happen in one second to get the average force.

          Momentum and kinetic energy are linked by $K = p^2/(2m)$.
      - title: Impulse is an area
        text: |
          The **impulse** of a force is its average value times the time for which it acts, or the signed area under its force-time graph. The impulse of the **net** force equals the change in momentum.
          $$J = F_\text{avg}\,\Delta t = \Delta p$$
          This pulse delivers $\tfrac12(0.4)(30) = 6$ N·s, enough to change a 3 kg cart's velocity by 2 m/s. A triangular pulse averages half of its peak force.
        figures:
          - alt: Force rises in a straight line from zero to 30 N at 0.2 s, and falls to zero at 0.4 s. The triangle is shaded.
            plot: |
              x 0..0.5 "t (s)" step=0.1
              y 0..40 "F (N)" step=10
              axes height=110
              line 0,0 0.2,30 0.4,0 fill
    problems:
      - id: momentum-graph-force
        title: Force from a momentum graph
        skill: 3
        variants:
          - {p1: 6, p2: 4, t1: 3, t2: 4, t3: 6}
          - {p1: 4, p2: 8, t1: 2, t2: 3, t3: 6}
          - {p1: 8, p2: 6, t1: 4, t2: 5, t3: 7}
        prompt: |
          The graph shows the momentum of a cart on a straight track. What is the size of the net force on the cart at the instant when it reverses direction?
        figures:
          - alt: Momentum rises from zero to @{p1} kg·m/s at @{t1} s, holds until @{t2} s, falls in a straight line to −@{p2} kg·m/s at @{t3} s, and then holds.
            plot: |
              x 0..8 "t (s)" step=1
              y -8..8 "p (kg·m/s)" step=2
              line 0,0 @{t1},@{p1} @{t2},@{p1} @{t3},-@{p2} 8,-@{p2}
        number:
          answer: (p1 + p2) / (t3 - t2)
          unit: N
          slips:
            - value: '0'
              why: The momentum is zero at that instant, but the force depends on how fast the momentum is changing.
            - value: abs(p1 - p2) / (t3 - t2)
              why: That subtracts the sizes of the two momenta, although they have opposite signs.
        verify: near(ode(f(t, p) = -answer, t2, p1, t3), -p2)
        steps:
          - title: Find the piece of the graph that holds the reversal
            text: |
              The cart reverses when its momentum changes sign, on the straight piece from @{t2} s to @{t3} s.
          - title: Find the change in momentum along that piece
            text: |
              Take final minus initial, with signs.
              $$\Delta p = -@{p2} - @{p1} = @{-p1 - p2}\ \text{kg}\cdot\text{m/s}$$
          - title: Take the size of the slope
            text: |
              A straight piece has the same slope everywhere, including where it crosses the axis.
              $$|F| = \frac{@{p1 + p2}}{@{t3 - t2}} = @{(p1 + p2) / (t3 - t2)}\ \text{N}$$
        takeaway: Net force is the slope of a momentum graph, so it need not be zero when the momentum is.
      - id: rank-pulses
        title: Three force pulses
        skill: 2
        prompt: |
          Three identical carts start from rest. The graph shows the net force on each. Order the carts by their speed at $t = 6$ s, slowest first.
        figures:
          - alt: The force on P is a triangle that peaks at 8 N at 1 s and ends at 2 s. The force on Q is 2 N for all 6 s. The force on R falls in a straight line from 6 N at 0 s to −4 N at 6 s.
            plot: |
              x 0..6 "t (s)" step=1
              y -4..8 "F (N)" step=2
              axes legend
              line 0,0 1,8 2,0 6,0 "P"
              line 0,2 6,2 "Q" dashed
              line 0,6 6,-4 "R" dotted
        order:
          - text: Cart R
            why: Its force reverses and takes back part of the momentum, leaving 6 N·s.
          - text: Cart P
            why: It has the highest peak, but the pulse is brief and delivers only 8 N·s.
          - text: Cart Q
            why: A small force that lasts the whole time delivers the most, 12 N·s.
        steps:
          - title: Decide which feature of each graph sets the speed
            text: |
              The carts have equal masses and start from rest, so their final speeds rank as the signed areas do.
          - title: Find the areas that are entirely positive
            text: |
              P's pulse is a triangle and Q's is a rectangle.
              $$\begin{aligned} J_P &= \tfrac12(2)(8) = 8\ \text{N}\cdot\text{s} \\ J_Q &= (6)(2) = 12\ \text{N}\cdot\text{s} \end{aligned}$$
          - title: Use an average for the force that changes sign
            text: |
              A straight line averages the values at its ends.
              $$J_R = \frac{6 - 4}{2} \times 6 = 6\ \text{N}\cdot\text{s}$$
        takeaway: The change in momentum follows the signed area of a force pulse, not its peak.
      - id: equal-energy-stops
        title: Stopping two carts of equal energy
        skill: 3
        kind: chain
        variants:
          - {n: 4}
          - {n: 9}
          - {n: 16}
        prompt: |
          Two carts, of masses $m$ and $@{n}m$, have equal kinetic energies. Each is brought to rest by the same constant net force. The lighter cart stops in a time $T$. How long does the heavier cart take?
        choice:
          show: '$@{coef(frac(it), "T")}$'
          right: {value: sqrt(n)}
          wrong:
            - value: '1'
              why: Equal energies and equal forces give equal stopping distances. The time depends on momentum.
            - value: n
              why: That gives the carts equal speeds, but the heavier one must be slower to have the same energy.
            - value: 1 / sqrt(n)
              why: That scales the time with the speed alone. The same force slows the heavier cart less quickly.
        verify: near(integrate(f(t) = t / n, 0, answer), integrate(h(t) = t, 0, 1))
        steps:
          - title: Choose the quantity that force changes over time
            text: |
              The impulse must remove all of the momentum, so $\Delta t = p/F$. With equal forces, the times compare as the momenta do.
          - title: Compare the momenta at equal energy
            text: |
              From $K = p^2/(2m)$,
              $$p = \sqrt{2mK}$$
              So @{n} times the mass means $\sqrt{@{n}} = @{sqrt(n)}$ times the momentum, and a time of $@{sqrt(n)}T$.
          - title: Check with the distances
            text: |
              Equal work means equal stopping distances. The heavier cart covers that distance at $@{frac(1, sqrt(n))}$ of the average speed, so it does take @{sqrt(n)} times as long.
        takeaway: For a given force, kinetic energy sets the stopping distance and momentum sets the stopping time.
      - id: force-sensor-rebound
        title: Rebound from a force sensor
        skill: 2
        kind: chain
        variants:
          - {m: 0.5, u: 1.5, F: 30}
          - {m: 0.4, u: 1.2, F: 20}
          - {m: 0.8, u: 1.4, F: 40}
        let:
          J: F * 0.04
        prompt: |
          A @{m} kg cart moving at @{u} m/s hits a fixed force sensor head-on and rebounds. The graph shows the size of the force on the cart. What is the cart's speed afterward?
        figures:
          - alt: The force rises in a straight line from zero to @{F} N at 20 ms, holds until 40 ms, and falls in a straight line to zero at 60 ms.
            plot: |
              x 0..70 "t (ms)" step=10
              y 0..50 "F (N)" step=10
              line 0,0 20,@{F} 40,@{F} 60,0
        choice:
          show: '@{fix(it, 1)} m/s'
          right: {value: J / m - u}
          wrong:
            - value: J / m
              why: That is the change in velocity. The first @{u} m/s of it only brings the cart to rest.
            - value: J / m + u
              why: That has the impulse acting along the cart's original motion. The sensor pushes against it.
            - value: F * 0.06 / m - u
              why: That applies the peak force for the whole 60 ms, which overstates the area.
        verify: near(answer, -u + integrate(f(t) = F * min(t / 0.02, 1, (0.06 - t) / 0.02) / m, 0, 0.06), 1e-4)
        steps:
          - title: Find the impulse from the graph
            text: |
              The two triangles together match the rectangle, so the area is the peak force times 40 ms.
              $$J = (@{F})(0.040) = @{J}\ \text{N}\cdot\text{s}$$
          - title: Turn it into a change in velocity
            text: |
              Take the rebound direction as positive, which is the way that the sensor pushes.
              $$\Delta v = \frac{@{J}}{@{m}} = @{J / m}\ \text{m/s}$$
          - title: Start from the signed initial velocity
            text: |
              The cart arrived moving in the negative direction.
              $$v = -@{u} + @{J / m} = @{fix(J / m - u, 1)}\ \text{m/s}$$
        takeaway: In a rebound, part of the impulse stops the object and only the remainder sends it back.
      - id: beads-on-a-scale
        title: Beads bouncing off a pan
        skill: 3
        kind: chain
        variants:
          - {r: 50, mg: 4, h: 0.8, w: 3}
          - {r: 40, mg: 5, h: 1.25, w: 3}
          - {r: 100, mg: 3, h: 1.8, w: 5}
        let:
          m: mg / 1000
          u: sqrt(20 * h)
        prompt: |
          Beads of mass @{mg} grams are dropped from rest, @{h} m above a fixed, level pan, at a rate of @{r} each second. Each bounces once, leaving with an upward velocity of @{w} m/s. What average force do the beads exert on the pan? Use $g = 10$ m/s² and ignore air resistance.
        choice:
          show: '@{fix(it, 1)} N'
          right: {value: r * m * (u + w)}
          wrong:
            - value: r * m * u
              why: That only stops each bead. The pan must also send it back up.
            - value: r * m * (u - w)
              why: That subtracts the speeds, but the two velocities point in opposite directions.
            - value: r * m * 10
              why: That is the weight of @{r} beads. They do not rest on the pan, so the force comes from their changes in momentum.
        verify: near(answer, 10 * (mg / 1000) * r * (root(f(t) = h - 5 * t^2, 0, 5) + w / 10))
        steps:
          - title: Find how fast a bead arrives
            text: |
              It falls freely from rest.
              $$v = \sqrt{2(10)(@{h})} = @{u}\ \text{m/s}$$
          - title: Find one bead's change in momentum
            text: |
              Its velocity goes from @{u} m/s down to @{w} m/s up, a change of @{u + w} m/s. In kg·m/s,
              $$\Delta p = (@{m})(@{u + w}) = @{m * (u + w)}$$
          - title: Add up one second of impacts
            text: |
              Momentum change per second is the pan's average force on the beads. They push back equally hard.
              $$F = (@{r})(@{m * (u + w)}) = @{fix(r * m * (u + w), 1)}\ \text{N}$$
        takeaway: The force from a stream of objects is the momentum change of one times the number arriving each second.
      - id: force-plate-jump
        title: Takeoff speed from a force plate
        skill: 2
        kind: chain
        variants:
          - {W: 600, P: 1400}
          - {W: 400, P: 1000}
          - {W: 800, P: 1600}
        let:
          m: W / 10
          A1: (W + P) / 2 * 0.1
          A2: P * 0.1
          A3: P * 0.05
          A: A1 + A2 + A3
          v: (A - 0.3 * W) / m
        prompt: |
          A student crouches at rest on a force plate and then jumps straight up. The graph shows the plate's upward force on her. At what speed does her center of mass leave the plate? Use $g = 10$ m/s².
        figures:
          - alt: The force is steady at @{W} N until 0.1 s, rises in a straight line to @{P} N at 0.2 s, holds until 0.3 s, and falls in a straight line to zero at 0.4 s.
            plot: |
              x 0..0.5 "t (s)" step=0.1
              y 0..1600 "F (N)" step=200
              axes height=190
              line 0,@{W} 0.1,@{W} 0.2,@{P} 0.3,@{P} 0.4,0 0.5,0
        choice:
          show: '@{fix(it, 1)} m/s'
          right: {value: v}
          wrong:
            - value: A / m
              why: That uses the plate's impulse alone. Gravity delivers a downward impulse during the same 0.3 s.
            - value: (P - W) * 0.3 / m
              why: That applies the greatest net force for the whole push.
            - value: (P - W) * 0.2 / m
              why: That has the net force ending at zero. It ends at $-@{W}$ N, since the plate's force falls below her weight.
        verify: plate(t) = min(W + (P - W) * (t - 0.1) / 0.1, P, P * (0.4 - t) / 0.1); near(answer, integrate(f(t) = 10 * plate(t) / W - 10, 0.1, 0.4), 1e-4)
        steps:
          - title: Use the flat start of the graph
            text: |
              At rest the plate supports her weight, @{W} N, so her mass is @{m} kg.
          - title: Find the plate's impulse during the push
            text: |
              From 0.1 s to 0.4 s there are three pieces of 0.1 s, with average forces of @{(W + P) / 2} N, @{P} N and @{P / 2} N.
              $$@{A1} + @{A2} + @{A3} = @{A}\ \text{N}\cdot\text{s}$$
          - title: Subtract the impulse of gravity
            text: |
              Her weight acts for the same 0.3 s.
              $$@{A} - (@{W})(0.3) = @{A - 0.3 * W}\ \text{N}\cdot\text{s}$$
          - title: Divide the net impulse by her mass
            text: |
              She started from rest, so this is all of her momentum.
              $$v = \frac{@{A - 0.3 * W}}{@{m}} \approx @{fix(v, 1)}\ \text{m/s}$$
        takeaway: A sensor records one force, so subtract the other impulses before equating its area to a change in momentum.
  - id: conserving-momentum
    title: Conserving Momentum
    cards:
      - title: Only outside forces change the total
        text: |
          Forces between the parts of a system come in third-law pairs, so their impulses cancel. If the net **external** force along an axis is zero, the total momentum along that axis is constant. This can hold horizontally while failing vertically.

          A 1 kg cart at 5 m/s hits a resting 2 kg cart and bounces back at 1 m/s. Its momentum changes by $-6$ kg·m/s, so the other cart gains 6 kg·m/s and leaves at $6/2 = 3$ m/s.
        figures:
          - alt: Before the collision, a 1 kg cart moves right at 5 m/s toward a 2 kg cart at rest.
            diagram: |
              ground 0,0 10,0
              block 1.6,0 1.6 1 "1 kg" resting
              arrow 2.4,0.5 5,0.5 "5 m/s" blue mid above
              block 7.6,0 2.2 1 "2 kg" resting
      - title: The center of mass carries on
        text: |
          A system's total momentum is its total mass times the velocity of its center of mass.
          $$v_\text{cm} = \frac{m_1v_1 + m_2v_2}{m_1 + m_2}$$
          No collision or explosion inside the system can change this velocity. The center of mass moves as a single object would under the external forces alone.

          Keep the same matter in the system from start to finish. Anything that leaves takes its own momentum with it.
    problems:
      - id: center-velocity-after
        title: The center of mass after a collision
        skill: 1
        variants:
          - {m1: 2, u: 3, m2: 3, w: 4}
          - {m1: 4, u: 2, m2: 1, w: 5}
          - {m1: 1, u: 6, m2: 3, w: 4}
        let:
          p: m1 * u - m2 * w
        prompt: |
          On a level, frictionless track, a @{m1} kg cart moving right at @{u} m/s collides with a @{m2} kg cart moving left at @{w} m/s. They bounce apart, losing 30% of their kinetic energy. Taking right as positive, what is the velocity of their center of mass afterward?
        number:
          answer: p / (m1 + m2)
          unit: m/s
          slips:
            - value: (m1 * u + m2 * w) / (m1 + m2)
              why: That counts both momenta as positive, though the carts move in opposite directions.
            - value: sqrt(0.7) * p / (m1 + m2)
              why: That slows the center of mass to match the energy loss. The loss comes only from the carts' motion relative to it.
        verify: near(m1 * (u - answer), m2 * (w + answer))
        steps:
          - title: Ask what the collision can change
            text: |
              Its forces are internal to the two carts. They can dissipate energy but cannot alter the total momentum, so the values from before the collision will do.
          - title: Add the momenta with their signs
            text: |
              The leftward cart counts as negative. In kg·m/s,
              $$p = (@{m1})(@{u}) - (@{m2})(@{w}) = @{p}$$
          - title: Divide by the total mass
            text: |
              This velocity is the same before, during and after the contact.
              $$v_\text{cm} = \frac{@{p}}{@{m1 + m2}} = @{p / (m1 + m2)}\ \text{m/s}$$
        takeaway: The velocity of an isolated system's center of mass is the same after any kind of collision.
      - id: leaking-cart
        title: A cart that leaks sand
        skill: 4
        prompt: |
          A cart full of sand coasts along a level track without friction. A hole opens in its floor, and sand falls straight down relative to the cart. What happens to the speed and the momentum of the cart together with the sand still in it?
        choice:
          right: The speed is constant and the momentum decreases
          wrong:
            - text: The speed increases and the momentum is constant
              why: That treats the cart as a closed system. The falling sand carries its share of the momentum away.
            - text: The speed decreases and the momentum decreases
              why: Slowing would need a backward force on the cart, and the sand exerts none as it drops out.
            - text: The speed is constant and the momentum is constant
              why: With less mass moving at the same speed, the momentum cannot stay the same.
        steps:
          - title: Find the velocity of the sand as it leaves
            text: |
              It falls straight down relative to the cart, so over the ground it still has the cart's horizontal velocity $v$.
          - title: Conserve momentum for the cart and that sand together
            text: |
              If a mass $m$ leaves a total mass $M$,
              $$Mv = (M - m)v' + mv$$
              This gives $v' = v$.
          - title: Look at what remains on the track
            text: |
              Its momentum is now $(M - m)v$, which is less than before. The rest left with the sand.
        takeaway: Losing mass changes an object's speed only if that mass is pushed away forward or backward.
      - id: mass-from-position-graph
        title: An unknown mass from a collision graph
        skill: 4
        kind: chain
        variants:
          - {m: 0.6, u: 3, a: -1, b0: 0.5, b1: 1.5}
          - {m: 0.5, u: 2, a: -1, b0: -1, b1: 1}
          - {m: 0.4, u: 3, a: -2, b0: -1, b1: 1}
        let:
          M: m * (u - a) / (b1 - b0)
        prompt: |
          The graph shows the positions of two small carts that collide on a level, frictionless track. Cart A has a mass of @{m} kg. What is the mass of cart B?
        figures:
          - alt: Cart A goes from @{6 - 2 * u} m at 0 s to 6 m at 2 s, and then to @{6 + 2 * a} m at 4 s. Cart B goes from @{6 - 2 * b0} m at 0 s to 6 m at 2 s, and then to @{6 + 2 * b1} m at 4 s. All pieces are straight.
            plot: |
              x 0..4 "t (s)" step=1
              y 0..10 "x (m)" step=1
              axes legend height=200
              line 0,@{6 - 2 * u} 2,6 4,@{6 + 2 * a} "A"
              line 0,@{6 - 2 * b0} 2,6 4,@{6 + 2 * b1} "B" dashed
        choice:
          show: '@{fix(it, 2)} kg'
          right: {value: M}
          wrong:
            - value: m * (u + a) / (b1 - b0)
              why: That treats A's final velocity as positive, but its graph slopes down after the collision.
            - value: m * (b1 - b0) / (u - a)
              why: That inverts the ratio. The cart whose velocity changes less is the more massive one.
            - value: m * (u - a) / b1
              why: That has B starting from rest, but its graph has a slope before the collision.
        verify: cm(xa, xb) = (m * xa + answer * xb) / (m + answer); near(cm(6 - 2 * u, 6 - 2 * b0) + cm(6 + 2 * a, 6 + 2 * b1), 12)
        steps:
          - title: Read four velocities from the slopes
            text: |
              The carts meet at 2 s. Cart A goes from $@{u}$ m/s to $@{a}$ m/s, and cart B from $@{b0}$ m/s to $@{b1}$ m/s.
          - title: Find the momentum that A gives up
            text: |
              Its velocity changes sign. In kg·m/s,
              $$\Delta p_A = @{m}(@{a} - @{u}) = @{m * (a - u)}$$
          - title: Give B an equal and opposite change
            text: |
              B gains @{m * (u - a)} kg·m/s while its velocity rises by @{b1 - b0} m/s.
              $$m_B = \frac{@{m * (u - a)}}{@{b1 - b0}} = @{fix(M, 2)}\ \text{kg}$$
        takeaway: In any two-object collision, the changes in velocity are in inverse proportion to the masses.
      - id: block-on-free-wedge
        title: A block on a wedge that can slide
        skill: 1
        kind: chain
        prompt: |
          A block is released from rest near the top of a wedge, which is at rest on a level floor. All surfaces are frictionless. While the block slides down the wedge, how does the center of mass of the block-wedge system move?
        figures:
          - alt: A wedge on a floor slopes down toward the left. A small block sits on its slope, near the top.
            diagram: |
              ground -1.5,0 7.5,0
              polygon 0,0 7*cos(30deg),0 7<30 fill
              block 5.6<30 1.2 0.8 angle=30 resting
              height 140
        choice:
          right: Straight down, because the external forces are all vertical
          wrong:
            - text: Not at all, because the system's momentum is conserved
              why: Only horizontal momentum is conserved. The floor's push is less than the total weight while the block accelerates down.
            - text: Down and to the left, because the block slides that way
              why: The block pushes the wedge to the right, and the wedge's momentum cancels the block's horizontal momentum.
            - text: Straight down, because the wedge stays where it started
              why: The block's normal force has a horizontal part, and with no friction from the floor it sets the wedge moving.
        steps:
          - title: List the forces from outside the system
            text: |
              They are the two weights and the floor's normal force, all vertical. The push between block and wedge is internal.
          - title: Apply that to the horizontal direction
            text: |
              The horizontal momentum starts at zero and stays there. The block goes left, the wedge goes right, and the center of mass does neither.
          - title: Follow the vertical direction
            text: |
              The block descends while the wedge keeps its height, so the center of mass moves straight down.
        takeaway: Momentum can be conserved along one axis while an external force changes it along another.
      - id: sprung-apart-slide
        title: Two blocks sprung apart
        skill: 4
        kind: chain
        variants:
          - {n: 2}
          - {n: 3}
          - {n: 4}
        prompt: |
          Blocks of mass $m$ and $@{n}m$ are at rest on a frictionless patch of floor, with a compressed light spring between them. The spring pushes them apart, and each then slides onto rough floor with the same coefficient of friction. The heavier block stops after a distance $d$ on the rough floor. How far does the lighter one slide on it?
        choice:
          show: '$@{coef(it, "d")}$'
          right: {value: n^2}
          wrong:
            - value: n
              why: That makes the distance proportional to the launch speed. A faster block also slides for a longer time.
            - value: '1'
              why: The blocks get momenta of equal size, but their speeds differ, and speed sets the sliding distance.
            - value: n^3
              why: That also gives the lighter block a smaller deceleration. It has less friction but less mass, so both slow at $\mu g$.
        verify: near(root(f(v) = integrate(s(t) = v - 3 * t, 0, v / 3) - answer, 0.1, 50), n * sqrt(6), 1e-4)
        steps:
          - title: Compare the speeds just after the push
            text: |
              The total momentum stays zero, so $mv_1 = @{n}mv_2$. The lighter block leaves @{n} times as fast.
          - title: Find how sliding distance depends on speed
            text: |
              Friction removes all of the kinetic energy, and the mass cancels.
              $$\mu mgx = \tfrac12 mv^2 \quad\Rightarrow\quad x = \frac{v^2}{2\mu g}$$
          - title: Scale the distance
            text: |
              Only the speed differs between the blocks, and it is squared.
              $$x_1 = @{n}^2d = @{n^2}d$$
        takeaway: Use momentum for the brief push and energy for the slide that follows it.
      - id: shell-splits-at-top
        title: A projectile that splits at its peak
        skill: 1
        kind: chain
        variants:
          - {a: 1, b: 2}
          - {a: 1, b: 3}
          - {a: 3, b: 2}
        let:
          k: (a + b) / b
        prompt: |
          A projectile launched from level ground reaches its peak at a horizontal distance $D$ from the launcher. There it splits in two. A piece of mass $@{coef(a, "m")}$ is left momentarily at rest and falls straight down. How far from the launcher does the other piece, of mass $@{b}m$, land? Ignore air resistance.
        choice:
          show: '$@{frac(it)}D$'
          right: {value: 1 + k}
          wrong:
            - value: '2'
              why: That is where the center of mass lands. One piece falls short of it, so the other must land beyond it.
            - value: k
              why: That is the distance covered after the split. The projectile had already gone $D$.
            - value: 2 * k
              why: That applies the higher speed to the whole flight. The piece has it only on the way down.
        verify: near((a * 1 + b * answer) / (a + b), 2)
        steps:
          - title: Conserve momentum during the split
            text: |
              At the peak the velocity $v$ is horizontal. One piece stops, so the other carries all of the momentum.
              $$@{a + b}mv = @{b}mv' \quad\Rightarrow\quad v' = @{frac(k)}v$$
          - title: Compare the fall with the rise
            text: |
              The piece starts down with no vertical velocity, so its fall takes as long as the rise did. At speed $v$ it would cover $D$, so it now covers $@{frac(k)}D$.
          - title: Add the two parts of the flight
            text: |
              The result keeps the center of mass landing at $2D$, as it would have without the split.
              $$D + @{frac(k)}D = @{frac(1 + k)}D$$
        takeaway: After a projectile breaks up, its center of mass follows the original path until a piece lands.
  - id: kinds-of-collision
    title: Collisions and Their Energy
    cards:
      - title: Kinetic energy sorts collisions
        text: |
          Every isolated collision conserves momentum. It is **elastic** only if the total kinetic energy is also the same afterward, and then the objects separate as fast as they approached. Otherwise it is **inelastic**, even if they bounce.

          Kinetic energy is lowest when both share one velocity. In a **perfectly inelastic** collision they stay that way. With a spring between them, that moment is the greatest compression.

          A 2 kg cart at 3 m/s has 9 J. Stuck to a resting 4 kg cart, it moves at 1 m/s, and only $\tfrac12(6)(1)^2 = 3$ J remains.
      - title: Two dimensions, two equations
        text: |
          Momentum is conserved along each axis separately, so the momentum arrows after a collision add, tip to tail, to the total before it. Kinetic energy has no components.

          Suppose that a puck arrives with momentum $(8, 0)$ kg·m/s, hits a resting puck and leaves with $(3, 2)$. The target must take the difference, $(5, -2)$. Add and subtract **momenta**, and divide by a mass only at the end.
        figures:
          - alt: The momentum before the collision points right. The two momenta after it, placed tip to tail, form a triangle with it.
            diagram: |
              arrow 0,0 8,0 "Total" white mid below
              arrow 0,0 3,2 "Puck" blue mid above-left
              arrow 3,2 8,0 "Target" orange mid above-right
    problems:
      - id: four-outcomes
        title: Four claimed outcomes of a collision
        skill: 6
        kind: chain
        prompt: |
          A 1 kg cart moving at $+6$ m/s hits a 2 kg cart at rest on a frictionless track. Neither cart has any stored energy to release. Each pair gives claimed final velocities, in m/s, with the 1 kg cart first. Match each claim to its verdict.
        match:
          - left: $-2$ and $+4$
            right: Possible, and elastic
            why: The momentum is 6 kg·m/s and the kinetic energy is 18 J, both as before.
          - left: $0$ and $+3$
            right: Possible, and inelastic
            why: The momentum is 6 kg·m/s, but only 9 J of kinetic energy remains.
          - left: $-4$ and $+5$
            right: Impossible, as energy is created
            why: The momentum is right, but the kinetic energy would rise to 33 J.
          - left: $+2$ and $+4$
            right: Impossible, as momentum changes
            why: The kinetic energy is 18 J, but the momentum would rise to 10 kg·m/s.
        steps:
          - title: Find the totals before the collision
            text: |
              Only the 1 kg cart moves. The momentum is 6 kg·m/s, and the kinetic energy is $\tfrac12(1)(6)^2 = 18$ J.
          - title: Test the momentum of each claim
            text: |
              It must be that $v_1 + 2v_2 = 6$. Three claims pass, but $+2$ and $+4$ give 10.
          - title: Test the energy of the claims that remain
            text: |
              With these masses, the total in joules is $\tfrac12 v_1^2 + v_2^2$. It may not exceed 18.
              $$\begin{aligned} \tfrac12(-2)^2 + 4^2 &= 18 \\ \tfrac12(0)^2 + 3^2 &= 9 \\ \tfrac12(-4)^2 + 5^2 &= 33 \end{aligned}$$
        takeaway: A possible collision must keep the momentum exactly, and cannot gain kinetic energy without a source.
      - id: right-angle-stick
        title: Two lumps meeting at right angles
        skill: 5
        variants:
          - {m1: 2, u: 3, m2: 2, w: 4}
          - {m1: 3, u: 4, m2: 1, w: 5}
          - {m1: 2, u: 4, m2: 3, w: 5}
        let:
          p: sqrt((m1 * u)^2 + (m2 * w)^2)
        prompt: |
          On frictionless ice, a @{m1} kg lump of clay sliding east at @{u} m/s hits a @{m2} kg lump sliding north at @{w} m/s. They stick together. What is the speed of their center of mass afterward?
        number:
          answer: p / (m1 + m2)
          decimals: 2
          unit: m/s
          slips:
            - value: (m1 * u + m2 * w) / (m1 + m2)
              why: That adds the momenta as if they pointed the same way. They are perpendicular.
            - value: sqrt((m1 * u^2 + m2 * w^2) / (m1 + m2))
              why: That conserves kinetic energy, which sticking together does not do.
        verify: near((m1 * u^2 + m2 * w^2 - (m1 + m2) * answer^2) / 2, parallel(m1, m2) * (u^2 + w^2) / 2)
        steps:
          - title: Find the momentum along each axis
            text: |
              One lump supplies $(@{m1})(@{u}) = @{m1 * u}$ kg·m/s east, and the other $(@{m2})(@{w}) = @{m2 * w}$ kg·m/s north. The collision changes neither total.
          - title: Combine the perpendicular components
            text: |
              The total momentum is the hypotenuse. In kg·m/s,
              $$p = \sqrt{@{m1 * u}^2 + @{m2 * w}^2} = @{p}$$
          - title: Divide by the combined mass
            text: |
              The lumps now move as one object.
              $$v = \frac{@{p}}{@{m1 + m2}} = @{fix(p / (m1 + m2), 2)}\ \text{m/s}$$
        takeaway: In two dimensions, add momenta as vectors before dividing by the total mass.
      - id: deflected-puck
        title: The target of a glancing hit
        skill: 5
        kind: chain
        variants:
          - {u: 4, w: 3, n: 4}
          - {u: 12, w: 5, n: 2}
          - {u: 8, w: 6, n: 5}
        let:
          p: sqrt(u^2 + w^2)
        prompt: |
          On frictionless ice, puck A, of mass $m$, slides east at @{u} m/s and hits puck B, of mass $@{n}m$, which is at rest. Afterward, A moves due north at @{w} m/s. What is the velocity of B?
        figures:
          - alt: Seen from above, puck A approaches puck B from the west at @{u} m/s, and leaves toward the north at @{w} m/s.
            diagram: |
              circle 0,0 0.5 "A" blue
              arrow 0.7,0 3.8,0 "@{u} m/s" blue mid above
              circle 4.6,0 0.5 dashed blue
              arrow 4.6,0.7 4.6,2.8 "@{w} m/s" blue mid right
              circle 5.65,-0.65 0.7 "B" orange
              axes 8,1 "E" "N"
              height 150
        choice:
          show: '@{fix(it[1], 2)} m/s, @{it[2] < 0 ? "south of east" : (it[2] > 0 ? "north of east" : "due east")}'
          right: {value: '[p / n, -1]'}
          wrong:
            - value: '[p / n, 1]'
              why: There was no northward momentum at the start, so B must cancel A's, not add to it.
            - value: '[(u - w) / n, 0]'
              why: That subtracts A's speeds as if it stayed on one line. Its final momentum has no eastward part.
            - value: '[(u + w) / n, -1]'
              why: That adds B's two components as plain numbers, though they are perpendicular.
        verify: q = u - w * 1i; near(n * answer[1], abs(q)) and answer[2] == sign(im(q))
        steps:
          - title: Conserve the eastward momentum
            text: |
              A ends with none, so B takes all of it.
              $$v_\text{east} = \frac{@{u}}{@{n}} = @{u / n}\ \text{m/s}$$
          - title: Conserve the northward momentum
            text: |
              The total is zero, so B goes south with as much momentum as A takes north.
              $$v_\text{south} = \frac{@{w}}{@{n}} = @{w / n}\ \text{m/s}$$
          - title: Combine the components
            text: |
              B moves south of east, with a speed of
              $$\sqrt{@{u / n}^2 + @{w / n}^2} = @{fix(p / n, 2)}\ \text{m/s}$$
        takeaway: A resting target leaves with exactly the momentum vector that the other object lost.
      - id: elastic-rebound-mass
        title: A target's mass from a rebound
        skill: 6
        kind: chain
        variants:
          - {a: 1, b: 2}
          - {a: 1, b: 3}
          - {a: 2, b: 3}
        let:
          f: a / b
        prompt: |
          A glider of mass $m$ moving at speed $v$ collides elastically, head-on, with a second glider at rest on an air track. It rebounds with a speed of $@{frac(a, b)}v$. What is the mass of the second glider?
        choice:
          show: '$@{coef(frac(it), "m")}$'
          right: {value: (1 + f) / (1 - f)}
          wrong:
            - value: (1 - f) / (1 + f)
              why: That would let the incoming glider continue forward at this speed. A rebound needs a heavier target.
            - value: 1 + f
              why: That sends the target off at the full speed $v$, which would create kinetic energy.
            - value: '1'
              why: With equal masses, an elastic collision leaves the incoming glider at rest.
        verify: near((a / b)^2 + (1 + a / b)^2 / answer, 1)
        steps:
          - title: Find the momentum given to the target
            text: |
              Call its mass $M$ and its final speed $V$. The incoming glider's velocity changes sign.
              $$MV = mv + @{frac(f)}mv = @{frac(1 + f)}mv$$
          - title: Find the kinetic energy given to the target
            text: |
              The collision is elastic, so the target gains what the other glider loses. Cancel the halves.
              $$MV^2 = mv^2 - @{frac(f^2)}mv^2 = @{frac(1 - f^2)}mv^2$$
          - title: Divide one equation by the other
            text: |
              The unknown mass cancels, leaving $V = @{frac(1 - f)}v$. Put that back into the momentum equation.
              $$M \cdot @{frac(1 - f)}v = @{frac(1 + f)}mv$$
              So $M = @{frac((1 + f) / (1 - f))}m$.
        takeaway: An elastic collision gives two equations, so it can fix two unknowns.
      - id: spring-bumper-energy
        title: Energy stored during a collision
        skill: 6
        kind: chain
        variants:
          - {m1: 2, u: 4, m2: 1, w: 1}
          - {m1: 1, u: 6, m2: 3, w: 2}
          - {m1: 2, u: 6, m2: 3, w: 1}
        let:
          V: (m1 * u + m2 * w) / (m1 + m2)
          K0: (m1 * u^2 + m2 * w^2) / 2
          K1: (m1 + m2) * V^2 / 2
        prompt: |
          On a level, frictionless track, a @{m1} kg cart moving at @{u} m/s catches up with a @{m2} kg cart moving the same way at @{w} m/s. An ideal spring bumper lies between them. What is the greatest energy stored in the spring during the collision?
        choice:
          show: '@{fix(it, 1)} J'
          right: {value: K0 - K1}
          wrong:
            - value: K0
              why: That stores all of the kinetic energy, but the carts cannot both stop while the system has momentum.
            - value: K1
              why: That is the kinetic energy that the carts still have when the spring is shortest.
            - value: m1 * (u - w)^2 / 2
              why: That treats the front cart as a wall moving at constant speed. It speeds up as the spring pushes on it.
        verify: U(J) = (m1 * u^2 + m2 * w^2 - m1 * (u - J / m1)^2 - m2 * (w + J / m2)^2) / 2; near(answer, U(argmax(U, 0, 20)))
        steps:
          - title: Identify the moment of greatest compression
            text: |
              The spring shortens for as long as the rear cart is faster. It is shortest when both have the same velocity.
              $$V = \frac{(@{m1})(@{u}) + (@{m2})(@{w})}{@{m1 + m2}} = @{V}\ \text{m/s}$$
          - title: Find the kinetic energy before and at that moment
            text: |
              The carts start with @{m1 * u^2 / 2} J and @{m2 * w^2 / 2} J, or @{K0} J in all. Moving together, they have
              $$K = \tfrac12(@{m1 + m2})(@{V})^2 = @{K1}\ \text{J}$$
          - title: Assign the difference to the spring
            text: |
              Nothing is dissipated, and the spring later gives this energy back.
              $$U_s = @{K0} - @{K1} = @{K0 - K1}\ \text{J}$$
        takeaway: Momentum is constant throughout an elastic collision, but kinetic energy dips in the middle of it.
      - id: three-fragments
        title: Energy released in a three-way split
        skill: 5
        kind: chain
        variants:
          - {n: 4, k: 2}
          - {n: 2, k: 3}
          - {n: 5, k: 2}
        let:
          S: 1 + k^2
        prompt: |
          An object at rest on frictionless ice bursts into three pieces that slide without spinning. A piece of mass $m$ moves east at speed $v$, and another of mass $m$ moves north at $@{k}v$. The third has mass $@{n}m$. What is the total kinetic energy of the three pieces?
        choice:
          show: '$@{frac(it)}mv^2$'
          right: {value: S / 2 + S / (2 * n)}
          wrong:
            - value: S / 2
              why: That leaves the third piece at rest, but it must recoil to keep the total momentum zero.
            - value: S
              why: That gives the third piece as much energy as the other two. It matches their combined momentum, and it is heavier.
            - value: S / 2 + (1 + k)^2 / (2 * n)
              why: That gives the third piece a momentum of $@{1 + k}mv$, adding two perpendicular momenta as plain numbers.
        verify: w = -([1, 0] + [0, k]) / n; near(2 * answer, 1 + k^2 + n * dot(w, w))
        steps:
          - title: Find the momentum of the third piece
            text: |
              The total stays zero, so it carries $mv$ west and $@{k}mv$ south.
              $$p^2 = (mv)^2 + (@{k}mv)^2 = @{S}m^2v^2$$
          - title: Turn that momentum into kinetic energy
            text: |
              Kinetic energy is momentum squared over twice the mass.
              $$K_3 = \frac{@{S}m^2v^2}{2(@{n}m)} = @{frac(S, 2 * n)}mv^2$$
          - title: Add the three energies as scalars
            text: |
              The other two have $\tfrac12 mv^2 + \tfrac12 m(@{k}v)^2$ between them. Unlike momenta, energies never cancel.
              $$@{frac(S, 2)}mv^2 + @{frac(S, 2 * n)}mv^2 = @{frac(S / 2 + S / (2 * n))}mv^2$$
        takeaway: In an explosion from rest, the momenta cancel as vectors while the kinetic energies add as numbers.
